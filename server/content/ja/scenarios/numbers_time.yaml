note: >-
  Japanese changes its number words with the thing counted, but hitotsu, futatsu and mittsu work for almost any order. Large prices are counted in units of ten thousand, called man. Dates run year, month, day, and the first floor is the one at street level.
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
    two:
      target: 二つください。
      pronunciation: futatsu kudasai
      english: Two, please.
      responses:
        - target: 同じものを二つですか？
          pronunciation: onaji mono o futatsu desu ka
          meaning: Two of the same?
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
        - target: 三人です。
          pronunciation: sannin desu
          meaning: Three.
        - target: 四人です。
          pronunciation: yonin desu
          audioText: よにんです。
          meaning: Four.
        - target: 六人です。
          pronunciation: rokunin desu
          meaning: Six.
    family:
      target: 大人二人と子ども一人です。
      pronunciation: otona futari to kodomo hitori desu
      audioText: 大人ふたりと子どもひとりです。
      english: Two adults and one child.
      responses:
        - target: お子様はおいくつですか？
          pronunciation: okosama wa oikutsu desu ka
          meaning: How old is the child?
        - target: 三名様ですね。
          pronunciation: sanmei-sama desu ne
          meaning: Three in all, then.
    floor:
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
  Prices:
    price:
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
        - target: 両替はお断りしています。
          pronunciation: ryōgae wa okotowari shite imasu
          meaning: We don’t change money.
  Time:
    time-now:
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
      target: 十分で戻ります。
      pronunciation: juppun de modorimasu
      audioText: じゅっぷんで戻ります。
      english: I’ll be back in ten minutes.
      responses:
        - target: お待ちしています。
          pronunciation: omachi shite imasu
          meaning: We’ll be waiting.
        - target: 五分でお願いできますか？
          pronunciation: gofun de onegai dekimasu ka
          audioText: ごふんでお願いできますか？
          meaning: Could you make it five?
    late:
      target: 十五分ほど遅れます。
      pronunciation: jūgofun hodo okuremasu
      audioText: じゅうごふんほど遅れます。
      english: I’ll be about fifteen minutes late.
      responses:
        - target: ご連絡ありがとうございます。
          pronunciation: gorenraku arigatō gozaimasu
          meaning: Thank you for letting us know.
        - target: それ以上遅れるとキャンセルになります。
          pronunciation: sore ijō okureru to kyanseru ni narimasu
          meaning: Any later and the booking is cancelled.
  Days and dates:
    date:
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
        - target: あさってまでです。
          pronunciation: asatte made desu
          meaning: Until the day after tomorrow.
        - target: 来週までです。
          pronunciation: raishū made desu
          meaning: Until next week.
    fourth-eighth:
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
