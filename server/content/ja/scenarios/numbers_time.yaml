note: >-
  Japanese changes its number words with the thing counted, but hitotsu, futatsu and mittsu work for almost any order. Large prices are
  counted in units of ten thousand, called man. Dates run year, month, day, and the first floor is the one at street level.
sections:
  Counting:
    one:
      target: 一つください。
      pronunciation: hitotsu kudasai
      english: One, please.
      responses:
        - target: はい、お一つですね。
          pronunciation: hai, ohitotsu desu ne
          meaning: One, then.
        - target: どれにしますか？
          pronunciation: dore ni shimasu ka
          meaning: Which one?
          answers:
            - target: これです。
              pronunciation: kore desu
              english: This one.
            - target: お任せします。
              pronunciation: omakase shimasu
              english: I’ll leave it to you.
    two:
      target: 二つください。
      pronunciation: futatsu kudasai
      english: Two, please.
      responses:
        - target: 同じものを二つですか？
          pronunciation: onaji mono o futatsu desu ka
          meaning: Two of the same?
          answers:
            - target: はい、同じものです。
              pronunciation: hai, onaji mono desu
              english: Yes, the same.
            - target: これとこれです。
              pronunciation: kore to kore desu
              english: This one and this one.
        - target: 二つで五百円です。
          pronunciation: futatsu de gohyaku en desu
          meaning: Five hundred yen for two.
    three:
      target: 三つください。
      pronunciation: mittsu kudasai
      english: Three, please.
      responses:
        - target: はい、三つですね。
          pronunciation: hai, mittsu desu ne
          meaning: Three, then.
        - target: あと二つしかありません。
          pronunciation: ato futatsu shika arimasen
          meaning: There are only two left.
    four:
      target: 四つください。
      pronunciation: yottsu kudasai
      english: Four, please.
      responses:
        - target: 袋は分けますか？
          pronunciation: fukuro wa wakemasu ka
          meaning: In separate bags?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 一緒で大丈夫です。
              pronunciation: issho de daijōbu desu
              english: Together is fine.
        - target: 五つのほうがお得ですよ。
          pronunciation: itsutsu no hō ga otoku desu yo
          meaning: Five is better value.
    five:
      target: 五つください。
      pronunciation: itsutsu kudasai
      english: Five, please.
      responses:
        - target: 箱に入れますね。
          pronunciation: hako ni iremasu ne
          meaning: I’ll put them in a box.
        - target: お一人様、三つまでです。
          pronunciation: ohitori-sama, mittsu made desu
          audioText: おひとり様、三つまでです。
          meaning: It’s three per person at most.
    ten:
      target: 十個ください。
      pronunciation: jukko kudasai
      audioText: じゅっこください。
      english: Ten, please.
      responses:
        - target: 少しお時間をください。
          pronunciation: sukoshi ojikan o kudasai
          meaning: It’ll take a little while.
        - target: 六個入りか八個入りになります。
          pronunciation: rokko iri ka hakko iri ni narimasu
          audioText: ろっこ入りかハッコ入りになります。
          meaning: They come in sixes or eights.
    people:
      speakerRole: staff
      target: 全部で何人ですか？
      pronunciation: zenbu de nannin desu ka
      audioText: 全部でなんにんですか？
      english: How many people altogether?
      responses:
        - target: '{people}です。'
          pronunciation: '{people} desu'
          meaning: '{people}.'
          slots: {people: people=3}
        - target: 四人です。
          pronunciation: yonin desu
          audioText: よにんです。
          meaning: Four.
        - target: 六人です。
          pronunciation: rokunin desu
          meaning: Six.
    family:
      target: '{adults}と{children}です。'
      pronunciation: '{adults} to {children} desu'
      english: '{adults} and {children}.'
      slots: {adults: adults, children: children=1}
      responses:
        - target: お子様はおいくつですか？
          pronunciation: okosama wa oikutsu desu ka
          meaning: How old is each child?
          answers:
            - target: '{child_age}です。'
              pronunciation: '{child_age} desu'
              english: Aged {child_age}.
              slots: {child_age: child_age}
            - target: まだ一歳になっていません。
              pronunciation: mada issai ni natte imasen
              audioText: まだいっさいになっていません。
              english: Under a year old.
            - target: 一番下の子は{child_age}です。
              pronunciation: ichiban shita no ko wa {child_age} desu
              audioText: いちばんしたの子は{child_age}です。
              english: The youngest is {child_age}.
              slots: {child_age: child_age}
        - target: では、こちらへどうぞ。
          pronunciation: de wa, kochira e dōzo
          meaning: This way, then.
    floor:
      intent: ask_floor
      target: 何階ですか？
      pronunciation: nangai desu ka
      audioText: なんがいですか？
      english: Which floor is it on?
      responses:
        - target: 一階です。
          pronunciation: ikkai desu
          meaning: Level one, the ground floor.
        - target: 地下二階です。
          pronunciation: chika nikai desu
          meaning: The second basement level.
    count-one-to-five:
      intent: count_one_to_five
      target: 一、二、三、四、五。
      pronunciation: ichi, ni, san, yon, go
      audioText: いち、に、さん、よん、ご。
      english: One, two, three, four, five.
      responses:
        - target: お上手ですね。
          pronunciation: ojōzu desu ne
          meaning: That’s very good.
        - target: 四は「し」とも読みます。
          pronunciation: yon wa shi to mo yomimasu
          audioText: よんは「し」とも読みます。
          meaning: Four can also be read as “shi”.
    count-six-to-ten:
      intent: count_six_to_ten
      target: 六、七、八、九、十。
      pronunciation: roku, nana, hachi, kyū, jū
      audioText: ろく、なな、ハチ、きゅう、じゅう。
      english: Six, seven, eight, nine, ten.
      responses:
        - target: よくできました。
          pronunciation: yoku dekimashita
          meaning: Well done.
        - target: 七は「しち」とも読みます。
          pronunciation: nana wa shichi to mo yomimasu
          audioText: ななは「しち」とも読みます。
          meaning: Seven can also be read as “shichi”.
    ask-digits-singly:
      intent: ask_digits_singly
      target: 数字を一つずつ言ってもらえますか？
      pronunciation: sūji o hitotsu zutsu itte moraemasu ka
      english: Could you say the digits one at a time?
      responses:
        - target: 三、八、ゼロです。
          pronunciation: san, hachi, zero desu
          audioText: さん、ハチ、ゼロです。
          meaning: Three, eight, zero.
        - target: 書いたほうが早いですね。
          pronunciation: kaita hō ga hayai desu ne
          meaning: It’s quicker if I write it.
  Prices:
    price:
      answerInput: price
      target: これはいくらですか？
      pronunciation: kore wa ikura desu ka
      english: How much is this?
      responses:
        - target: 三百円です。
          pronunciation: sanbyaku en desu
          meaning: 300 yen.
        - target: 八千円です。
          pronunciation: hassen en desu
          meaning: 8,000 yen.
        - target: 一万五千円です。
          pronunciation: ichiman gosen en desu
          meaning: 15,000 yen.
    total:
      intent: ask_total
      target: 全部でいくらになりますか？
      pronunciation: zenbu de ikura ni narimasu ka
      english: How much is it altogether?
      responses:
        - target: 六百八十円です。
          pronunciation: roppyaku hachijū en desu
          meaning: 680 yen.
        - target: 二万三千円です。
          pronunciation: niman sanzen en desu
          meaning: 23,000 yen.
    per-person:
      intent: ask_per_person
      target: 一人あたりの値段ですか？
      pronunciation: hitori atari no nedan desu ka
      audioText: ひとりあたりの値段ですか？
      english: Is that the price per person?
      responses:
        - target: はい、お一人分です。
          pronunciation: hai, ohitoribun desu
          audioText: はい、おひとりぶんです。
          meaning: Yes, for one.
        - target: 全員分です。
          pronunciation: zen’inbun desu
          meaning: It’s for everyone.
    figures:
      answerInput: number
      target: 数字で見せてもらえますか？
      pronunciation: sūji de misete moraemasu ka
      english: Could you show me in figures?
      responses:
        - target: 電卓に打ちますね。
          pronunciation: dentaku ni uchimasu ne
          meaning: I’ll put it on the calculator.
        - target: 画面をご覧ください。
          pronunciation: gamen o goran kudasai
          meaning: Look at the screen.
    coins:
      target: 百円玉に崩せますか？
      pronunciation: hyakuendama ni kuzusemasu ka
      english: Can you change this into hundred-yen coins?
      responses:
        - target: 十枚でいいですか？
          pronunciation: jūmai de ii desu ka
          meaning: Ten of them?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 半分は五百円玉でお願いします。
              pronunciation: hanbun wa gohyaku en dama de onegai shimasu
              audioText: 半分はごひゃくえん玉でお願いします。
              english: Half as a five-hundred-yen coin, please.
        - target: 両替はお断りしています。
          pronunciation: ryōgae wa okotowari shite imasu
          meaning: We don’t change money.
    confirm-price:
      intent: confirm_price
      target: '{yen}ですか？'
      pronunciation: '{yen} desu ka'
      english: Is that {yen}?
      slots: {yen: yen}
      responses:
        - target: はい、そのとおりです。
          pronunciation: hai, sono tōri desu
          meaning: Yes, that’s right.
        - target: いいえ、こちらの金額です。
          pronunciation: iie, kochira no kingaku desu
          meaning: No, it’s this amount.
    ask-price-includes:
      intent: ask_price_includes
      target: 料金には何が含まれていますか？
      pronunciation: ryōkin ni wa nani ga fukumarete imasu ka
      audioText: 料金にはなにが含まれていますか？
      english: What’s included in the price?
      responses:
        - target: すべて込みです。
          pronunciation: subete komi desu
          meaning: Everything is included.
        - target: ここに書いてあるもの以外は別料金です。
          pronunciation: koko ni kaite aru mono igai wa betsuryōkin desu
          meaning: Anything not listed here is extra.
  Time:
    time-now:
      intent: ask_time
      target: 今、何時ですか？
      pronunciation: ima, nanji desu ka
      audioText: 今、なんじですか？
      english: What time is it?
      responses:
        - target: ちょうど四時です。
          pronunciation: chōdo yoji desu
          audioText: ちょうどよじです。
          meaning: Exactly four o’clock.
        - target: 九時十分です。
          pronunciation: kuji juppun desu
          audioText: くじじゅっぷんです。
          meaning: Ten past nine.
    starts:
      answerInput: time
      target: 何時に始まりますか？
      pronunciation: nanji ni hajimarimasu ka
      audioText: なんじに始まりますか？
      english: What time does it start?
      responses:
        - target: 正午からです。
          pronunciation: shōgo kara desu
          meaning: At noon.
        - target: 一時半からです。
          pronunciation: ichiji han kara desu
          meaning: At half past one.
    closes:
      intent: ask_closing_time
      target: 何時に閉まりますか？
      pronunciation: nanji ni shimarimasu ka
      audioText: なんじに閉まりますか？
      english: What time do you close?
      responses:
        - target: 夕方五時です。
          pronunciation: yūgata goji desu
          meaning: At five in the afternoon.
        - target: 二十四時間営業です。
          pronunciation: nijūyojikan eigyō desu
          audioText: にじゅうよじかん営業です。
          meaning: We’re open twenty-four hours.
    am-pm:
      target: 午前ですか、午後ですか？
      pronunciation: gozen desu ka, gogo desu ka
      english: Morning or afternoon?
      responses:
        - target: 午前八時です。
          pronunciation: gozen hachiji desu
          meaning: Eight in the morning.
        - target: 午後八時です。
          pronunciation: gogo hachiji desu
          meaning: Eight in the evening.
    hours:
      answerInput: number
      target: 何時間かかりますか？
      pronunciation: nanjikan kakarimasu ka
      audioText: なんじかんかかりますか？
      english: How many hours does it take?
      responses:
        - target: 二時間半です。
          pronunciation: nijikan han desu
          meaning: Two and a half.
        - target: 一時間もかかりません。
          pronunciation: ichijikan mo kakarimasen
          meaning: Less than one.
    back-soon:
      target: '{minutes}で戻ります。'
      pronunciation: '{minutes} de modorimasu'
      english: I’ll be back in {minutes}.
      slots: {minutes: minutes}
      responses:
        - target: お待ちしています。
          pronunciation: omachi shite imasu
          meaning: We’ll be waiting.
        - target: なるべく早くお願いできますか？
          pronunciation: narubeku hayaku onegai dekimasu ka
          meaning: Could you be as quick as possible?
          answers:
            - target: はい、急ぎます。
              pronunciation: hai, isogimasu
              english: Yes, I’ll hurry.
            - target: すみません、難しいです。
              pronunciation: sumimasen, muzukashii desu
              english: Sorry, that’s difficult.
    late:
      intent: state_running_late
      target: '{minutes}ほど遅れます。'
      pronunciation: '{minutes} hodo okuremasu'
      english: I’ll be about {minutes} late.
      slots: {minutes: minutes=15}
      responses:
        - target: ご連絡ありがとうございます。
          pronunciation: gorenraku arigatō gozaimasu
          meaning: Thank you for letting us know.
        - target: それ以上遅れるとキャンセルになります。
          pronunciation: sore ijō okureru to kyanseru ni narimasu
          meaning: Any later and the booking is cancelled.
    ask-opening-time:
      intent: ask_opening_time
      target: 何時に開きますか？
      pronunciation: nanji ni akimasu ka
      audioText: なんじにあきますか？
      english: What time do you open?
      responses:
        - target: 朝十時からです。
          pronunciation: asa jūji kara desu
          audioText: 朝じゅうじからです。
          meaning: At ten in the morning.
        - target: 今日はお休みです。
          pronunciation: kyō wa oyasumi desu
          audioText: きょうはお休みです。
          meaning: We’re closed today.
    ask-duration:
      intent: ask_duration
      target: 時間はどのくらいかかりますか？
      pronunciation: jikan wa dono kurai kakarimasu ka
      english: How long does it take?
      responses:
        - target: 三十分くらいです。
          pronunciation: sanjuppun kurai desu
          audioText: さんじゅっぷんくらいです。
          meaning: About thirty minutes.
        - target: 混み具合によります。
          pronunciation: komi guai ni yorimasu
          meaning: It depends how busy it is.
    ask-wait-time:
      intent: ask_wait_time
      target: 待ち時間はどのくらいですか？
      pronunciation: machijikan wa dono kurai desu ka
      english: How long is the wait?
      responses:
        - target: 二十分ほどです。
          pronunciation: nijuppun hodo desu
          audioText: にじゅっぷんほどです。
          meaning: About twenty minutes.
        - target: すぐご案内できます。
          pronunciation: sugu goannai dekimasu
          meaning: There’s no wait.
  Earlier and later:
    ask-earlier-time:
      intent: ask_earlier_time
      target: もっと早い時間はありますか？
      pronunciation: motto hayai jikan wa arimasu ka
      english: Is there anything earlier?
      responses:
        - target: 午前十時があります。
          pronunciation: gozen jūji ga arimasu
          meaning: There’s one at ten in the morning.
        - target: これが一番早いです。
          pronunciation: kore ga ichiban hayai desu
          meaning: This is the earliest.
    ask-later-time:
      intent: ask_later_time
      target: もっと遅い時間はありますか？
      pronunciation: motto osoi jikan wa arimasu ka
      english: Is there anything later?
      responses:
        - target: 午後五時があります。
          pronunciation: gogo goji ga arimasu
          meaning: There’s one at five in the afternoon.
        - target: これが最後です。
          pronunciation: kore ga saigo desu
          meaning: This is the last.
    ask-return-time:
      intent: ask_return_time
      target: 何時までに戻ればいいですか？
      pronunciation: nanji made ni modoreba ii desu ka
      audioText: なんじまでに戻ればいいですか？
      english: What time do we need to be back?
      responses:
        - target: 三時までに戻ってください。
          pronunciation: sanji made ni modotte kudasai
          meaning: Please be back by three.
        - target: 何時でも大丈夫です。
          pronunciation: nanji demo daijōbu desu
          audioText: なんじでも大丈夫です。
          meaning: Any time is fine.
  Days and dates:
    date:
      answerInput: number
      target: 今日は何日ですか？
      pronunciation: kyō wa nannichi desu ka
      audioText: 今日はなんにちですか？
      english: What’s the date today?
      responses:
        - target: 一日です。
          pronunciation: tsuitachi desu
          audioText: ついたちです。
          meaning: The first.
        - target: 二十日です。
          pronunciation: hatsuka desu
          audioText: ハツカです。
          meaning: The twentieth.
    weekday:
      target: 何曜日がお休みですか？
      pronunciation: nan’yōbi ga oyasumi desu ka
      audioText: なんようびがお休みですか？
      english: Which day of the week are you closed?
      responses:
        - target: 火曜と水曜です。
          pronunciation: kayō to suiyō desu
          meaning: Tuesdays and Wednesdays.
        - target: 木曜日です。
          pronunciation: mokuyōbi desu
          meaning: Thursdays.
    weekend:
      target: 土曜と日曜もやっていますか？
      pronunciation: doyō to nichiyō mo yatte imasu ka
      english: Are you open on Saturday and Sunday too?
      responses:
        - target: 土曜は午前だけです。
          pronunciation: doyō wa gozen dake desu
          meaning: On Saturday, mornings only.
        - target: 月曜から金曜までです。
          pronunciation: getsuyō kara kin’yō made desu
          meaning: Only Monday to Friday.
    holiday:
      target: 明日は祝日ですか？
      pronunciation: ashita wa shukujitsu desu ka
      english: Is tomorrow a public holiday?
      responses:
        - target: はい、三連休です。
          pronunciation: hai, sanrenkyū desu
          meaning: Yes, it’s a three-day weekend.
        - target: いいえ、平日です。
          pronunciation: iie, heijitsu desu
          meaning: No, it’s a working day.
    until-when:
      speakerRole: staff
      target: いつまでご滞在ですか？
      pronunciation: itsu made gotaizai desu ka
      english: How long are you staying?
      responses:
        - target: 出発は{day}です。
          pronunciation: shuppatsu wa {day} desu
          meaning: I leave {day}.
          slots: {day: day=day_after_tomorrow}
        - target: 来週までです。
          pronunciation: raishū made desu
          meaning: Until next week.
    fourth-eighth:
      answerInput: number
      target: 四日ですか、八日ですか？
      pronunciation: yokka desu ka, yōka desu ka
      audioText: よっかですか、ようかですか？
      english: Is that the fourth or the eighth?
      responses:
        - target: 数字の四です。
          pronunciation: sūji no yon desu
          audioText: 数字のよんです。
          meaning: The number four.
        - target: 数字の八です。
          pronunciation: sūji no hachi desu
          audioText: 数字のハチです。
          meaning: The number eight.
    ask-open-on-day:
      intent: ask_open_on_day
      target: '{day}は営業していますか？'
      pronunciation: '{day} wa eigyō shite imasu ka'
      english: Are you open {day}?
      slots: {day: day=sunday}
      responses:
        - target: はい、いつもどおりです。
          pronunciation: hai, itsumo dōri desu
          meaning: Yes, as usual.
        - target: その日はお休みです。
          pronunciation: sono hi wa oyasumi desu
          meaning: We’re closed that day.
