note: >-
  Wait at the door and show your number with your fingers; if there is a list, write your name on it. Staff come when you call “sumimasen”
  or press the bell, and water or tea is free. Take the slip to the till, leave no tip, and say “gochisōsama deshita” as you go.
sections:
  Arriving:
    booked:
      speakerRole: staff
      target: ご予約はいただいておりますか？
      pronunciation: goyoyaku wa itadaite orimasu ka
      english: Do you have a booking?
      responses:
        - target: はい、{time}に予約しています。
          pronunciation: hai, {time} ni yoyaku shite imasu
          meaning: Yes, for {time}.
          slots: {time: time=19:00}
        - target: いいえ、していません。
          pronunciation: iie, shite imasen
          meaning: No, I haven’t booked.
    table-two:
      intent: ask_table
      target: '{people}ですが、入れますか？'
      pronunciation: '{people} desu ga, hairemasu ka'
      audioText: '{people}ですが、ハイレますか？'
      english: Do you have room for {people}?
      slots: {people: people}
      responses:
        - target: こちらへどうぞ。
          pronunciation: kochira e dōzo
          meaning: This way, please.
        - target: ただいま満席です。
          pronunciation: tadaima manseki desu
          meaning: We’re full at the moment.
    wait:
      answerInput: number
      target: どのくらい待ちますか？
      pronunciation: dono kurai machimasu ka
      english: How long is the wait?
      responses:
        - target: 二十分ほどです。
          pronunciation: nijuppun hodo desu
          audioText: にじゅっぷんほどです。
          meaning: About twenty minutes.
        - target: お名前を書いてお待ちください。
          pronunciation: onamae o kaite omachi kudasai
          meaning: Please write your name down and wait.
    counter:
      speakerRole: staff
      target: カウンター席でもよろしいですか？
      pronunciation: kauntā seki de mo yoroshii desu ka
      english: Would the counter be all right?
      responses:
        - target: はい、構いません。
          pronunciation: hai, kamaimasen
          meaning: Yes, that’s fine.
        - target: テーブルが空くまで待ちます。
          pronunciation: tēburu ga aku made machimasu
          audioText: テーブルがあくまで待ちます。
          meaning: I’ll wait for a table.
    book:
      target: 明日の夜、予約できますか？
      pronunciation: ashita no yoru, yoyaku dekimasu ka
      english: Can I book for tomorrow evening?
      responses:
        - target: 何時から何名様ですか？
          pronunciation: nanji kara nanmei-sama desu ka
          audioText: なんじからなんめい様ですか？
          meaning: What time, and for how many?
          answers:
            - target: '{time}に{people}です。'
              pronunciation: '{time} ni {people} desu'
              english: At {time}, for {people}.
              slots: {time: time=19:00, people: people}
            - target: 何時なら空いていますか？
              pronunciation: nanji nara aite imasu ka
              audioText: なんじならあいていますか？
              english: What times are free?
        - target: あいにく予約でいっぱいです。
          pronunciation: ainiku yoyaku de ippai desu
          meaning: I’m afraid we’re fully booked.
    chair:
      target: 座敷ではなく椅子の席がいいのですが。
      pronunciation: zashiki de wa naku isu no seki ga ii no desu ga
      english: I’d prefer chairs to floor seating.
      responses:
        - target: テーブル席をご用意します。
          pronunciation: tēburu seki o goyōi shimasu
          meaning: We’ll get you a table.
        - target: 掘りごたつで足は伸ばせます。
          pronunciation: horigotatsu de ashi wa nobasemasu
          meaning: There’s a well under the table for your legs.
    book-table:
      intent: book_table
      target: '{day}の{time}に{people}で予約したいです。'
      pronunciation: '{day} no {time} ni {people} de yoyaku shitai desu'
      english: I’d like to book a table for {people} {day} at {time}.
      slots: {day: day, time: time=19:00, people: people}
      responses:
        - target: お名前を伺えますか？
          pronunciation: onamae o ukagaemasu ka
          meaning: May I have your name?
          answers:
            - target: '{name}です。'
              pronunciation: '{name} desu'
              english: It’s {name}.
              slots: {name: name}
            - target: 紙に書きます。
              pronunciation: kami ni kakimasu
              english: I’ll write it down.
        - target: そのお時間は満席でございます。
          pronunciation: sono ojikan wa manseki de gozaimasu
          meaning: We’re full at that time.
    state-table-booking:
      intent: state_table_booking
      target: '{name}の名前で席を予約しています。'
      pronunciation: '{name} no namae de seki o yoyaku shite imasu'
      english: I’ve booked a table in the name of {name}.
      slots: {name: name}
      responses:
        - target: お待ちしておりました。こちらへどうぞ。
          pronunciation: omachi shite orimashita. kochira e dōzo
          meaning: We’ve been expecting you. This way, please.
        - target: お席の準備まで、少々お待ちください。
          pronunciation: oseki no junbi made, shōshō omachi kudasai
          meaning: Please wait a moment while we get it ready.
    ask-sit-outside:
      intent: ask_sit_outside
      target: 外の席に座れますか？
      pronunciation: soto no seki ni suwaremasu ka
      english: Can we sit outside?
      responses:
        - target: テラス席へどうぞ。
          pronunciation: terasu seki e dōzo
          meaning: Yes, take a table on the terrace.
        - target: お席は店内のみです。
          pronunciation: oseki wa tennai nomi desu
          meaning: We only have seats inside.
    ask-kitchen-open:
      intent: ask_kitchen_open
      target: まだ食事はできますか？
      pronunciation: mada shokuji wa dekimasu ka
      english: Is the kitchen still open?
      responses:
        - target: はい、九時がラストオーダーです。
          pronunciation: hai, kuji ga rasuto ōdā desu
          audioText: はい、くじがラストオーダーです。
          meaning: Yes, last orders are at nine.
        - target: すみません、もう終わりました。
          pronunciation: sumimasen, mō owarimashita
          meaning: Sorry, it has closed.
    ask-wheelchair-table:
      intent: ask_wheelchair_table
      target: 車椅子のまま座れるテーブルはありますか？
      pronunciation: kurumaisu no mama suwareru tēburu wa arimasu ka
      audioText: くるまいすのまま座れるテーブルはありますか？
      english: Do you have a table with room for a wheelchair?
      responses:
        - target: はい、椅子を一つ外しますね。
          pronunciation: hai, isu o hitotsu hazushimasu ne
          meaning: Yes, I’ll take a chair away.
        - target: 申し訳ありません、お座敷だけなんです。
          pronunciation: mōshiwake arimasen, ozashiki dake na n desu
          meaning: I’m sorry, we only have raised tatami seating.
    state-dining-alone:
      intent: state_dining_alone
      target: 一人です。
      pronunciation: hitori desu
      audioText: ひとりです。
      english: It’s just me.
      responses:
        - target: カウンター席へどうぞ。
          pronunciation: kauntā seki e dōzo
          meaning: Please take a seat at the counter.
        - target: ただいま満席です。
          pronunciation: tadaima manseki desu
          meaning: We’re full at the moment.
  The menu:
    ask-menu:
      intent: ask_menu
      target: メニューをお願いします。
      pronunciation: menyū o onegai shimasu
      english: The menu, please.
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Here you are.
        - target: こちらのQRコードからご覧ください。
          pronunciation: kochira no kyūāru kōdo kara goran kudasai
          meaning: Please view it through this QR code.
    english-menu:
      intent: ask_english_menu
      target: 英語のメニューはありますか？
      pronunciation: eigo no menyū wa arimasu ka
      english: Do you have an English menu?
      responses:
        - target: はい、お持ちします。
          pronunciation: hai, omochi shimasu
          meaning: Yes, I’ll bring it.
        - target: 写真付きのものならございます。
          pronunciation: shashin tsuki no mono nara gozaimasu
          meaning: We only have one with photos.
    recommend:
      intent: ask_recommendation
      target: おすすめは何ですか？
      pronunciation: osusume wa nan desu ka
      audioText: おすすめはなんですか？
      english: What do you recommend?
      responses:
        - target: 天ぷら定食が人気です。
          pronunciation: tenpura teishoku ga ninki desu
          audioText: 天ぷら定食がにんきです。
          meaning: The tempura set is popular.
        - target: お肉とお魚、どちらがお好きですか？
          pronunciation: oniku to osakana, dochira ga osuki desu ka
          meaning: Do you prefer meat or fish?
          answers:
            - target: 肉がいいです。
              pronunciation: niku ga ii desu
              english: Meat, please.
            - target: 魚がいいです。
              pronunciation: sakana ga ii desu
              audioText: さかながいいです。
              english: Fish, please.
            - target: どちらも食べません。
              pronunciation: dochira mo tabemasen
              english: I don’t eat either.
    daily:
      target: 今日の日替わりは何ですか？
      pronunciation: kyō no higawari wa nan desu ka
      audioText: 今日の日替わりはなんですか？
      english: What’s the daily special?
      responses:
        - target: さばの塩焼きです。
          pronunciation: saba no shioyaki desu
          meaning: Salt-grilled mackerel.
        - target: 日替わりは平日のみです。
          pronunciation: higawari wa heijitsu nomi desu
          meaning: The special is weekdays only.
    set-includes:
      target: 定食には何が付きますか？
      pronunciation: teishoku ni wa nani ga tsukimasu ka
      audioText: 定食にはなにが付きますか？
      english: What comes with the set meal?
      responses:
        - target: ご飯、味噌汁、漬物です。
          pronunciation: gohan, misoshiru, tsukemono desu
          meaning: Rice, miso soup and pickles.
        - target: サラダと小鉢が付きます。
          pronunciation: sarada to kobachi ga tsukimasu
          meaning: A salad and a small side dish.
    spicy:
      intent: ask_dish_spicy
      target: これは辛いですか？
      pronunciation: kore wa karai desu ka
      audioText: これはからいですか？
      english: Is this spicy?
      responses:
        - target: はい、少し辛いです。
          pronunciation: hai, sukoshi karai desu
          audioText: はい、少しからいです。
          meaning: Yes, it’s a little spicy.
        - target: 全然辛くないですよ。
          pronunciation: zenzen karaku nai desu yo
          audioText: 全然からくないですよ。
          meaning: It isn’t spicy at all.
    raw:
      target: これは火が通っていますか？
      pronunciation: kore wa hi ga tōtte imasu ka
      audioText: これは火がとおっていますか？
      english: Is this cooked through?
      responses:
        - target: しっかり焼いてあります。
          pronunciation: shikkari yaite arimasu
          meaning: It’s thoroughly grilled.
        - target: 中は生です。
          pronunciation: naka wa nama desu
          audioText: 中はなまです。
          meaning: It’s raw in the middle.
    which-meat:
      target: これは何の肉ですか？
      pronunciation: kore wa nan no niku desu ka
      audioText: これはなんの肉ですか？
      english: What meat is this?
      responses:
        - target: 鶏肉です。
          pronunciation: toriniku desu
          audioText: とりにくです。
          meaning: Chicken.
        - target: 牛と豚の合いびきです。
          pronunciation: gyū to buta no aibiki desu
          audioText: ぎゅうと豚の合いびきです。
          meaning: Minced beef and pork.
    quick:
      target: 早くできる料理はどれですか？
      pronunciation: hayaku dekiru ryōri wa dore desu ka
      english: Which dish is quickest?
      responses:
        - target: カレーならすぐお出しできます。
          pronunciation: karē nara sugu odashi dekimasu
          meaning: The curry can come straight away.
        - target: どれも十五分はかかります。
          pronunciation: dore mo jūgofun wa kakarimasu
          audioText: どれもじゅうごふんはかかります。
          meaning: Everything takes at least fifteen minutes.
    ask-set-menu:
      intent: ask_set_menu
      target: 定食やコースはありますか？
      pronunciation: teishoku ya kōsu wa arimasu ka
      english: Is there a set menu?
      responses:
        - target: はい、こちらのページです。
          pronunciation: hai, kochira no pēji desu
          meaning: Yes, on this page.
        - target: 夜は単品のみです。
          pronunciation: yoru wa tanpin nomi desu
          meaning: In the evening it’s single dishes only.
    ask-plain-child-dish:
      intent: ask_plain_child_dish
      target: 子ども用に、味の薄いものを作ってもらえますか？
      pronunciation: kodomoyō ni, aji no usui mono o tsukutte moraemasu ka
      english: Could you make something plain for my child?
      responses:
        - target: うどんか、白いご飯ならできます。
          pronunciation: udon ka, shiroi gohan nara dekimasu
          meaning: We can do udon or plain rice.
        - target: すみません、メニューにあるものだけです。
          pronunciation: sumimasen, menyū ni aru mono dake desu
          meaning: Sorry, only what’s on the menu.
    ask-more-time-to-order:
      intent: ask_more_time_to_order
      target: もう少し考えてもいいですか？
      pronunciation: mō sukoshi kangaete mo ii desu ka
      english: Could we have a few more minutes to decide?
      responses:
        - target: お決まりになりましたら、お呼びください。
          pronunciation: okimari ni narimashitara, oyobi kudasai
          meaning: Call me when you’re ready.
        - target: まもなくラストオーダーです。
          pronunciation: mamonaku rasuto ōdā desu
          meaning: It’s nearly last orders.
  Ordering:
    ready:
      speakerRole: staff
      target: ご注文はお決まりですか？
      pronunciation: gochūmon wa okimari desu ka
      english: Are you ready to order?
      responses:
        - target: はい、お願いします。
          pronunciation: hai, onegai shimasu
          meaning: Yes, please.
        - target: もう少し待ってください。
          pronunciation: mō sukoshi matte kudasai
          meaning: A little longer, please.
    call:
      target: すみません、注文をお願いします。
      pronunciation: sumimasen, chūmon o onegai shimasu
      english: Excuse me, I’d like to order.
      responses:
        - target: ただいま伺います。
          pronunciation: tadaima ukagaimasu
          meaning: I’ll be right with you.
        - target: タブレットからお願いします。
          pronunciation: taburetto kara onegai shimasu
          meaning: Please use the tablet.
    this-one:
      target: この写真の料理をください。
      pronunciation: kono shashin no ryōri o kudasai
      english: The dish in this photo, please.
      responses:
        - target: 単品ですか、定食ですか？
          pronunciation: tanpin desu ka, teishoku desu ka
          meaning: On its own or as a set meal?
          answers:
            - target: 単品でお願いします。
              pronunciation: tanpin de onegai shimasu
              english: On its own, please.
            - target: 定食でお願いします。
              pronunciation: teishoku de onegai shimasu
              english: As a set meal, please.
        - target: そちらは夜のメニューです。
          pronunciation: sochira wa yoru no menyū desu
          meaning: That’s on the evening menu.
    rice-size:
      speakerRole: staff
      target: ご飯は無料で大盛りにできますが。
      pronunciation: gohan wa muryō de ōmori ni dekimasu ga
      english: You can have extra rice at no charge.
      responses:
        - target: 大盛りでお願いします。
          pronunciation: ōmori de onegai shimasu
          meaning: A large portion, please.
        - target: 普通で大丈夫です。
          pronunciation: futsū de daijōbu desu
          meaning: Regular is fine.
    no-onion:
      intent: order_without_food
      target: '{ingredient}抜きにできますか？'
      pronunciation: '{ingredient} nuki ni dekimasu ka'
      english: Can you leave out the {ingredient}?
      slots: {ingredient: ingredient}
      responses:
        - target: はい、抜いてお作りします。
          pronunciation: hai, nuite otsukuri shimasu
          meaning: Yes, we’ll make it without.
        - target: もう混ぜてあるので抜けません。
          pronunciation: mō mazete aru node nukemasen
          meaning: We can’t, as it’s already mixed in.
    drink-when:
      speakerRole: staff
      target: お飲み物はいつお持ちしますか？
      pronunciation: onomimono wa itsu omochi shimasu ka
      english: When shall I bring your drink?
      responses:
        - target: 先にお願いします。
          pronunciation: saki ni onegai shimasu
          meaning: First, please.
        - target: 食後にお願いします。
          pronunciation: shokugo ni onegai shimasu
          meaning: After the meal, please.
    that-all:
      speakerRole: staff
      target: ご注文は以上でよろしいですか？
      pronunciation: gochūmon wa ijō de yoroshii desu ka
      english: Will that be everything?
      responses:
        - target: はい、以上です。
          pronunciation: hai, ijō desu
          meaning: Yes, that’s all.
        - target: これも追加してください。
          pronunciation: kore mo tsuika shite kudasai
          meaning: Please add this too.
    order-dish:
      intent: order_dish
      target: '{dish}をお願いします。'
      pronunciation: '{dish} o onegai shimasu'
      english: '{dish}, please.'
      slots: {dish: dish}
      responses:
        - target: はい、かしこまりました。
          pronunciation: hai, kashikomarimashita
          meaning: Certainly.
        - target: おいくつになさいますか？
          pronunciation: oikutsu ni nasaimasu ka
          meaning: How many would you like?
          answers:
            - target: 一つでいいです。
              pronunciation: hitotsu de ii desu
              english: Just one.
            - target: '{count}お願いします。'
              pronunciation: '{count} onegai shimasu'
              english: '{count}, please.'
              slots: {count: count}
        - target: すみません、それはございません。
          pronunciation: sumimasen, sore wa gozaimasen
          meaning: Sorry, we don’t have that.
    order-meat-well-done:
      intent: order_meat_well_done
      target: 中までよく焼いてください。
      pronunciation: naka made yoku yaite kudasai
      english: Well done, please.
      responses:
        - target: ウェルダンですね。
          pronunciation: werudan desu ne
          meaning: Well done it is.
        - target: 少しお時間がかかります。
          pronunciation: sukoshi ojikan ga kakarimasu
          meaning: It will take a little longer.
    order-meat-medium-rare:
      intent: order_meat_medium_rare
      target: ミディアムレアでお願いします。
      pronunciation: midiamu rea de onegai shimasu
      english: Medium rare, please.
      responses:
        - target: はい、かしこまりました。
          pronunciation: hai, kashikomarimashita
          meaning: Certainly.
        - target: このお肉は中まで火を通します。
          pronunciation: kono oniku wa naka made hi o tōshimasu
          meaning: We cook this meat right through.
    order-to-share:
      intent: order_to_share
      target: これをみんなで分けたいです。
      pronunciation: kore o minna de waketai desu
      english: We’d like to share this.
      responses:
        - target: 取り皿をお持ちします。
          pronunciation: torizara o omochi shimasu
          audioText: とりざらをお持ちします。
          meaning: I’ll bring small plates.
        - target: お一人様一品のご注文をお願いしています。
          pronunciation: ohitori-sama ippin no gochūmon o onegai shite imasu
          audioText: おひとり様いっぴんのご注文をお願いしています。
          meaning: We ask each person to order one dish.
    order-bottled-water:
      intent: order_bottled_water
      target: 炭酸なしのミネラルウォーターを一本ください。
      pronunciation: tansan nashi no mineraru wōtā o ippon kudasai
      audioText: 炭酸なしのミネラルウォーターをいっぽんください。
      english: A bottle of still water, please.
      responses:
        - target: はい、お持ちします。
          pronunciation: hai, omochi shimasu
          meaning: Yes, I’ll bring one.
        - target: ボトルはありませんが、お冷は無料です。
          pronunciation: botoru wa arimasen ga, ohiya wa muryō desu
          audioText: ボトルはありませんが、おひやは無料です。
          meaning: We have no bottles, but iced water is free.
  Special requests:
    ask-sauce-on-side:
      intent: ask_sauce_on_side
      target: ソースは別添えにできますか？
      pronunciation: sōsu wa betsuzoe ni dekimasu ka
      audioText: ソースはべつぞえにできますか？
      english: Could I have the sauce on the side?
      responses:
        - target: かしこまりました。
          pronunciation: kashikomarimashita
          meaning: Certainly.
        - target: すみません、最初からかかっています。
          pronunciation: sumimasen, saisho kara kakatte imasu
          meaning: Sorry, it’s already on the dish.
    ask-little-salt:
      intent: ask_little_salt
      target: 塩分をできるだけ控えめにしてください。
      pronunciation: enbun o dekiru dake hikaeme ni shite kudasai
      english: With as little salt as possible, please.
      responses:
        - target: かしこまりました。
          pronunciation: kashikomarimashita
          meaning: Certainly.
        - target: すみません、もう味が付いています。
          pronunciation: sumimasen, mō aji ga tsuite imasu
          meaning: Sorry, it’s already seasoned.
    ask-move-chair:
      intent: ask_move_chair
      target: この椅子をどけていただけますか？
      pronunciation: kono isu o dokete itadakemasu ka
      english: Could you take this chair away, please?
      responses:
        - target: かしこまりました。
          pronunciation: kashikomarimashita
          meaning: Certainly.
        - target: 固定式なので、別の席にご案内します。
          pronunciation: koteishiki na node, betsu no seki ni goannai shimasu
          meaning: It’s fixed, so I’ll show you to another table.
    ask-dog-water:
      intent: ask_dog_water
      target: 犬にお水をいただけますか？
      pronunciation: inu ni omizu o itadakemasu ka
      english: Could my dog have some water?
      responses:
        - target: すぐお持ちします。
          pronunciation: sugu omochi shimasu
          meaning: I’ll bring some right away.
        - target: すみません、犬用の器がありません。
          pronunciation: sumimasen, inuyō no utsuwa ga arimasen
          audioText: すみません、いぬようのうつわがありません。
          meaning: Sorry, we have no bowl for dogs.
    high-chair:
      intent: ask_high_chair
      target: 子ども用の椅子はありますか？
      pronunciation: kodomoyō no isu wa arimasu ka
      english: Do you have a high chair?
      responses:
        - target: 一つでよろしいですか？
          pronunciation: hitotsu de yoroshii desu ka
          meaning: Just the one?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 二つお願いします。
              pronunciation: futatsu onegai shimasu
              english: Two, please.
        - target: ソファー席ならございます。
          pronunciation: sofā seki nara gozaimasu
          meaning: No, but we have a table with sofa seats.
    order-plain-pasta:
      intent: order_plain_pasta
      target: 何もかけていないパスタか、白いご飯をお願いします。
      pronunciation: nani mo kakete inai pasuta ka, shiroi gohan o onegai shimasu
      audioText: なにもかけていないパスタか、白いご飯をお願いします。
      english: Plain pasta or rice, with no sauce, please.
      responses:
        - target: 白いご飯ならお出しできます。
          pronunciation: shiroi gohan nara odashi dekimasu
          meaning: We can do plain rice.
        - target: 厨房に聞いてまいります。
          pronunciation: chūbō ni kiite mairimasu
          meaning: I’ll ask the kitchen.
    ask-salad-instead:
      intent: ask_salad_instead
      target: 付け合わせをサラダに変えられますか？
      pronunciation: tsukeawase o sarada ni kaeraremasu ka
      english: Could I have salad instead of the side dish?
      responses:
        - target: はい、変更できます。
          pronunciation: hai, henkō dekimasu
          meaning: Yes, we can change it.
        - target: すみません、サラダは別のご注文になります。
          pronunciation: sumimasen, sarada wa betsu no gochūmon ni narimasu
          meaning: Sorry, you’d have to order the salad separately.
    ask-contains-sugar:
      intent: ask_contains_sugar
      target: これに砂糖は入っていますか？
      pronunciation: kore ni satō wa haitte imasu ka
      audioText: これに砂糖は、はいっていますか？
      english: Is there sugar in this?
      responses:
        - target: はい、砂糖を使っています。
          pronunciation: hai, satō o tsukatte imasu
          meaning: Yes, it’s made with sugar.
        - target: いいえ、砂糖は使っていません。
          pronunciation: iie, satō wa tsukatte imasen
          meaning: No, we don’t use sugar in it.
        - target: 厨房に聞いてまいります。
          pronunciation: chūbō ni kiite mairimasu
          meaning: I’ll ask the kitchen.
  During the meal:
    how-eat:
      target: どうやって食べればいいですか？
      pronunciation: dō yatte tabereba ii desu ka
      english: How should I eat this?
      responses:
        - target: つゆにつけてお召し上がりください。
          pronunciation: tsuyu ni tsukete omeshiagari kudasai
          meaning: Dip it in the sauce.
        - target: よく混ぜてどうぞ。
          pronunciation: yoku mazete dōzo
          meaning: Mix it well first.
    fork:
      target: スプーンとフォークをいただけますか？
      pronunciation: supūn to fōku o itadakemasu ka
      english: Could I have a spoon and fork?
      responses:
        - target: 引き出しに入っております。
          pronunciation: hikidashi ni haitte orimasu
          meaning: They’re in the drawer.
        - target: すぐお持ちします。
          pronunciation: sugu omochi shimasu
          meaning: I’ll bring them straight away.
    plates:
      target: 取り皿をください。
      pronunciation: torizara o kudasai
      english: Some small plates for sharing, please.
      responses:
        - target: 何枚お持ちしますか？
          pronunciation: nanmai omochi shimasu ka
          audioText: なんまいお持ちしますか？
          meaning: How many shall I bring?
          answers:
            - target: '{sheets}お願いします。'
              pronunciation: '{sheets} onegai shimasu'
              english: '{sheets}, please.'
              slots: {sheets: sheets}
            - target: 人数分お願いします。
              pronunciation: ninzūbun onegai shimasu
              english: One for each of us, please.
        - target: テーブルの端にございます。
          pronunciation: tēburu no hashi ni gozaimasu
          audioText: テーブルのハシにございます。
          meaning: They’re at the end of the table.
    more-rice:
      target: ご飯のおかわりをお願いします。
      pronunciation: gohan no okawari o onegai shimasu
      english: More rice, please.
      responses:
        - target: 同じ量でよろしいですか？
          pronunciation: onaji ryō de yoroshii desu ka
          meaning: The same amount?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 少なめでお願いします。
              pronunciation: sukuname de onegai shimasu
              english: A little less, please.
        - target: おかわりは百円になります。
          pronunciation: okawari wa hyaku en ni narimasu
          meaning: A second helping is a hundred yen.
    green-tea:
      target: 温かいお茶をもらえますか？
      pronunciation: atatakai ocha o moraemasu ka
      english: Could I have some hot tea?
      responses:
        - target: ほうじ茶をお持ちします。
          pronunciation: hōjicha o omochi shimasu
          meaning: I’ll bring roasted green tea.
        - target: 冷たい麦茶しかございません。
          pronunciation: tsumetai mugicha shika gozaimasen
          meaning: We only have cold barley tea.
    clear:
      speakerRole: staff
      target: こちら、お下げしてもよろしいですか？
      pronunciation: kochira, osage shite mo yoroshii desu ka
      english: May I take this away?
      responses:
        - target: はい、下げてください。
          pronunciation: hai, sagete kudasai
          meaning: Yes, please take it.
        - target: まだ食べています。
          pronunciation: mada tabete imasu
          meaning: I’m still eating.
    dessert:
      target: デザートは何がありますか？
      pronunciation: dezāto wa nani ga arimasu ka
      audioText: デザートはなにがありますか？
      english: What desserts are there?
      responses:
        - target: 抹茶アイスとわらび餅です。
          pronunciation: matcha aisu to warabimochi desu
          meaning: Matcha ice cream and bracken-starch jelly.
        - target: コースに含まれております。
          pronunciation: kōsu ni fukumarete orimasu
          meaning: One is included in your set menu.
    leftovers:
      intent: ask_pack_leftovers
      target: 残りを持ち帰れますか？
      pronunciation: nokori o mochikaeremasu ka
      english: Can I take the leftovers away?
      responses:
        - target: 容器をお持ちします。
          pronunciation: yōki o omochi shimasu
          meaning: I’ll bring a container.
        - target: 衛生上、お断りしております。
          pronunciation: eiseijō, okotowari shite orimasu
          meaning: We don’t allow it, for hygiene reasons.
    ask-tap-water:
      intent: ask_tap_water
      target: お水をください。
      pronunciation: omizu o kudasai
      english: Some tap water, please.
      responses:
        - target: ただいまお持ちします。
          pronunciation: tadaima omochi shimasu
          meaning: I’ll bring it right away.
        - target: あちらからご自由にどうぞ。
          pronunciation: achira kara gojiyū ni dōzo
          meaning: Help yourself over there.
    ask-more-bread:
      intent: ask_more_bread
      target: パンのおかわりをください。
      pronunciation: pan no okawari o kudasai
      english: Some more bread, please.
      responses:
        - target: すぐお持ちします。
          pronunciation: sugu omochi shimasu
          meaning: I’ll bring some straight away.
        - target: 追加料金になりますが、よろしいですか？
          pronunciation: tsuika ryōkin ni narimasu ga, yoroshii desu ka
          meaning: It costs extra. Is that all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: では、やめておきます。
              pronunciation: de wa, yamete okimasu
              english: I’ll leave it, then.
    ask-cutlery:
      intent: ask_cutlery
      target: ナイフとフォークをいただけますか？
      pronunciation: naifu to fōku o itadakemasu ka
      english: Could I have a knife and fork?
      responses:
        - target: はい、お持ちします。
          pronunciation: hai, omochi shimasu
          meaning: Yes, I’ll bring them.
        - target: フォークだけならございます。
          pronunciation: fōku dake nara gozaimasu
          meaning: We only have forks.
  Paying:
    bill:
      intent: ask_bill
      target: お会計をお願いします。
      pronunciation: okaikei o onegai shimasu
      english: The bill, please.
      responses:
        - target: 入口のレジでお願いします。
          pronunciation: iriguchi no reji de onegai shimasu
          meaning: Please pay at the till by the door.
        - target: 三千二百円でございます。
          pronunciation: sanzen nihyaku en de gozaimasu
          meaning: That’s 3,200 yen.
    separately:
      intent: ask_split_bill
      target: 別々に払えますか？
      pronunciation: betsubetsu ni haraemasu ka
      english: Can we pay separately?
      responses:
        - target: 何を召し上がりましたか？
          pronunciation: nani o meshiagarimashita ka
          audioText: なにを召し上がりましたか？
          meaning: What did you have?
          answers:
            - target: 私はこれです。
              pronunciation: watashi wa kore desu
              english: I had this.
            - target: 人数で割ってください。
              pronunciation: ninzū de watte kudasai
              english: Please split it evenly.
        - target: まとめてお願いしております。
          pronunciation: matomete onegai shite orimasu
          meaning: We ask for one payment per table.
    card:
      target: クレジットカードは使えますか？
      pronunciation: kurejitto kādo wa tsukaemasu ka
      english: Do you take credit cards?
      responses:
        - target: はい、こちらに差し込んでください。
          pronunciation: hai, kochira ni sashikonde kudasai
          meaning: Yes, insert it here.
        - target: ランチは現金のみです。
          pronunciation: ranchi wa genkin nomi desu
          meaning: Lunch is cash only.
    receipt:
      target: 領収書をいただけますか？
      pronunciation: ryōshūsho o itadakemasu ka
      english: Could I have a formal receipt?
      responses:
        - target: お宛名はいかがなさいますか？
          pronunciation: oatena wa ikaga nasaimasu ka
          meaning: Who shall I make it out to?
          answers:
            - target: '{name}でお願いします。'
              pronunciation: '{name} de onegai shimasu'
              english: To {name}, please.
              slots: {name: name}
            - target: 空欄で大丈夫です。
              pronunciation: kūran de daijōbu desu
              english: You can leave it blank.
        - target: レシートが領収書になります。
          pronunciation: reshīto ga ryōshūsho ni narimasu
          meaning: The till receipt serves as one.
    thanks:
      intent: praise_food
      target: ごちそうさまでした。おいしかったです。
      pronunciation: gochisōsama deshita. oishikatta desu
      english: Thank you for the meal. It was delicious.
      responses:
        - target: またお越しくださいませ。
          pronunciation: mata okoshi kudasaimase
          meaning: Please come again.
        - target: お口に合ってよかったです。
          pronunciation: okuchi ni atte yokatta desu
          meaning: I’m glad you liked it.
    ask-service-included:
      intent: ask_service_included
      target: サービス料は含まれていますか？
      pronunciation: sābisuryō wa fukumarete imasu ka
      english: Is service included?
      responses:
        - target: はい、含まれています。チップは要りません。
          pronunciation: hai, fukumarete imasu. chippu wa irimasen
          meaning: Yes, it is. There’s no need to tip.
        - target: 別に十パーセントかかります。
          pronunciation: betsu ni juppāsento kakarimasu
          audioText: 別にじゅっパーセントかかります。
          meaning: Ten per cent is added.
  Problems:
    not-ordered:
      intent: report_wrong_order
      target: これは頼んでいません。
      pronunciation: kore wa tanonde imasen
      english: I didn’t order this.
      responses:
        - target: 失礼いたしました。お下げします。
          pronunciation: shitsurei itashimashita. osage shimasu
          meaning: I’m sorry. I’ll take it away.
        - target: そちらはサービスです。
          pronunciation: sochira wa sābisu desu
          meaning: That’s on the house.
    missing:
      target: 料理が一つ来ていません。
      pronunciation: ryōri ga hitotsu kite imasen
      english: One dish hasn’t arrived.
      responses:
        - target: ただいまお作りしております。
          pronunciation: tadaima otsukuri shite orimasu
          meaning: It’s being made now.
        - target: ご注文が通っていませんでした。
          pronunciation: gochūmon ga tōtte imasen deshita
          audioText: ご注文がとおっていませんでした。
          meaning: The order didn’t go through.
    cancel:
      target: 今から注文を取り消せますか？
      pronunciation: ima kara chūmon o torikesemasu ka
      english: Can I still cancel the order?
      responses:
        - target: はい、まだ間に合います。
          pronunciation: hai, mada ma ni aimasu
          meaning: Yes, there’s still time.
        - target: もう作り始めております。
          pronunciation: mō tsukurihajimete orimasu
          meaning: We’ve already started cooking it.
    chopsticks:
      target: お箸を落としてしまいました。
      pronunciation: ohashi o otoshite shimaimashita
      english: I’ve dropped my chopsticks.
      responses:
        - target: 新しいものをどうぞ。
          pronunciation: atarashii mono o dōzo
          meaning: Here’s a fresh pair.
        - target: こちらで拾いますね。
          pronunciation: kochira de hiroimasu ne
          meaning: We’ll pick them up.
    bill-wrong:
      intent: report_bill_error
      target: 金額が違うようです。
      pronunciation: kingaku ga chigau yō desu
      english: The total doesn’t look right.
      responses:
        - target: 計算し直します。
          pronunciation: keisan shinaoshimasu
          meaning: I’ll add it up again.
        - target: サービス料が入っております。
          pronunciation: sābisuryō ga haitte orimasu
          meaning: It includes a service charge.
    cold:
      target: 冷房が少し強いのですが。
      pronunciation: reibō ga sukoshi tsuyoi no desu ga
      english: The air conditioning is a bit too strong.
      responses:
        - target: 温度を上げますね。
          pronunciation: ondo o agemasu ne
          meaning: I’ll turn the temperature up.
        - target: お席を移られますか？
          pronunciation: oseki o utsuraremasu ka
          meaning: Would you like to move?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: ここで大丈夫です。
              pronunciation: koko de daijōbu desu
              english: I’m fine here.
    report-food-waiting:
      intent: report_food_waiting
      target: 料理がまだ来ていません。
      pronunciation: ryōri ga mada kite imasen
      english: We’re still waiting for our food.
      responses:
        - target: 申し訳ございません。すぐ確認します。
          pronunciation: mōshiwake gozaimasen. sugu kakunin shimasu
          meaning: I’m very sorry. I’ll check right away.
        - target: まもなくお持ちします。
          pronunciation: mamonaku omochi shimasu
          meaning: It will be with you shortly.
    report-undercooked:
      intent: report_undercooked
      target: 中まで火が通っていません。
      pronunciation: naka made hi ga tōtte imasen
      audioText: 中まで火がとおっていません。
      english: This isn’t cooked through.
      responses:
        - target: 失礼しました。作り直します。
          pronunciation: shitsurei shimashita. tsukurinaoshimasu
          meaning: I’m sorry. We’ll make it again.
        - target: レアでお出しする料理ですが、焼きましょうか？
          pronunciation: rea de odashi suru ryōri desu ga, yakimashō ka
          meaning: It’s served rare, but shall we cook it more?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: このままで大丈夫です。
              pronunciation: kono mama de daijōbu desu
              english: It’s fine as it is.
    apologise-for-mess:
      intent: apologise_for_mess
      target: 汚してしまって、すみません。
      pronunciation: yogoshite shimatte, sumimasen
      audioText: よごしてしまって、すみません。
      english: Sorry about the mess.
      responses:
        - target: そのままで大丈夫ですよ。
          pronunciation: sono mama de daijōbu desu yo
          meaning: Don’t worry, just leave it.
        - target: 今、おしぼりをお持ちします。
          pronunciation: ima, oshibori o omochi shimasu
          meaning: I’ll bring you a wet towel.
