note: >-
  Wait at the door and show your number with your fingers; if there is a list, write your name on it. Staff come when you call “sumimasen” or press the bell, and water or tea is free. Take the slip to the till, leave no tip, and say “gochisōsama deshita” as you go.
sections:
  Arriving:
    booked:
      speakerRole: staff
      target: ご予約はいただいておりますか？
      pronunciation: goyoyaku wa itadaite orimasu ka
      english: Do you have a booking?
      responses:
        - target: はい、七時に予約しています。
          pronunciation: hai, shichiji ni yoyaku shite imasu
          audioText: はい、しちじに予約しています。
          meaning: Yes, for seven o’clock.
        - target: いいえ、していません。
          pronunciation: iie, shite imasen
          meaning: No, I haven’t booked.
    table-two:
      target: 二人ですが、入れますか？
      pronunciation: futari desu ga, hairemasu ka
      audioText: ふたりですが、はいれますか？
      english: Do you have room for two?
      responses:
        - target: こちらへどうぞ。
          pronunciation: kochira e dōzo
          meaning: This way, please.
        - target: ただいま満席です。
          pronunciation: tadaima manseki desu
          meaning: We’re full at the moment.
    wait:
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
    high-chair:
      target: 子ども用の椅子はありますか？
      pronunciation: kodomoyō no isu wa arimasu ka
      english: Do you have a high chair?
      responses:
        - target: 一つでよろしいですか？
          pronunciation: hitotsu de yoroshii desu ka
          meaning: Just the one?
        - target: ソファー席ならございます。
          pronunciation: sofā seki nara gozaimasu
          meaning: No, but we have a table with sofa seats.
  Ordering:
    english-menu:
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
    recommend:
      target: おすすめは何ですか？
      pronunciation: osusume wa nan desu ka
      audioText: おすすめはなんですか？
      english: What do you recommend?
      responses:
        - target: 天ぷら定食が人気です。
          pronunciation: tenpura teishoku ga ninki desu
          meaning: The tempura set is popular.
        - target: お肉とお魚、どちらがお好きですか？
          pronunciation: oniku to osakana, dochira ga osuki desu ka
          meaning: Do you prefer meat or fish?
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
    this-one:
      target: この写真の料理をください。
      pronunciation: kono shashin no ryōri o kudasai
      english: The dish in this photo, please.
      responses:
        - target: 単品ですか、定食ですか？
          pronunciation: tanpin desu ka, teishoku desu ka
          meaning: On its own or as a set meal?
        - target: そちらは夜のメニューです。
          pronunciation: sochira wa yoru no menyū desu
          meaning: That’s on the evening menu.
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
      target: ねぎ抜きにできますか？
      pronunciation: negi nuki ni dekimasu ka
      english: Can you leave out the spring onion?
      responses:
        - target: はい、抜いてお作りします。
          pronunciation: hai, nuite otsukuri shimasu
          meaning: Yes, we’ll make it without.
        - target: たれに入っているので抜けません。
          pronunciation: tare ni haitte iru node nukemasen
          meaning: We can’t, as it’s in the sauce.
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
  Paying:
    bill:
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
      target: 別々に払えますか？
      pronunciation: betsubetsu ni haraemasu ka
      english: Can we pay separately?
      responses:
        - target: 何を召し上がりましたか？
          pronunciation: nani o meshiagarimashita ka
          audioText: なにを召し上がりましたか？
          meaning: What did you have?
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
        - target: レシートが領収書になります。
          pronunciation: reshīto ga ryōshūsho ni narimasu
          meaning: The till receipt serves as one.
    thanks:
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
  Problems:
    not-ordered:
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
