note: >-
  In a chain, claim a seat first and then order at the counter; in an old-style kissaten, wait to be seated and pay on the way out. You need
  not answer the welcoming “irasshaimase” with more than a nod. Each person orders at least one item, and nobody tips.
sections:
  Arriving:
    how-many:
      speakerRole: staff
      target: いらっしゃいませ。何名様ですか？
      pronunciation: irasshaimase. nanmei-sama desu ka
      audioText: いらっしゃいませ。なんめい様ですか？
      english: Welcome. How many of you are there?
      responses:
        - target: 一人です。
          pronunciation: hitori desu
          audioText: ひとりです。
          meaning: Just me.
        - target: '{people}です。'
          pronunciation: '{people} desu'
          meaning: '{people}.'
          slots: {people: people}
    eat-in:
      speakerRole: staff
      target: 店内でお召し上がりですか？
      pronunciation: tennai de omeshiagari desu ka
      english: Are you having it here?
      responses:
        - target: はい、ここでいただきます。
          pronunciation: hai, koko de itadakimasu
          meaning: Yes, I’ll have it here.
        - target: 持ち帰りでお願いします。
          pronunciation: mochikaeri de onegai shimasu
          meaning: To take away, please.
    seat-first:
      speakerRole: staff
      target: お席はお取りですか？
      pronunciation: oseki wa otori desu ka
      english: Have you found a seat yet?
      responses:
        - target: はい、取ってあります。
          pronunciation: hai, totte arimasu
          meaning: Yes, I’ve saved one.
        - target: まだです。見てきます。
          pronunciation: mada desu. mite kimasu
          meaning: Not yet. I’ll go and look.
    seat-free:
      intent: ask_seat_free
      target: この席は空いていますか？
      pronunciation: kono seki wa aite imasu ka
      audioText: この席はあいていますか？
      english: Is this seat free?
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Yes, go ahead.
        - target: そちらはご予約席です。
          pronunciation: sochira wa goyoyakuseki desu
          meaning: That one is reserved.
    window:
      target: 窓際に座ってもいいですか？
      pronunciation: madogiwa ni suwatte mo ii desu ka
      english: May I sit by the window?
      responses:
        - target: お好きな席へどうぞ。
          pronunciation: osuki na seki e dōzo
          meaning: Sit wherever you like.
        - target: 今、片付けますね。
          pronunciation: ima, katazukemasu ne
          meaning: I’ll clear it for you now.
    non-smoking:
      target: 禁煙席はありますか？
      pronunciation: kin’enseki wa arimasu ka
      english: Do you have non-smoking seats?
      responses:
        - target: 全席禁煙です。
          pronunciation: zenseki kin’en desu
          meaning: It’s all non-smoking.
        - target: 当店は全席喫煙可です。
          pronunciation: tōten wa zenseki kitsuenka desu
          meaning: Smoking is allowed at every table here.
    order-where:
      intent: ask_order_at_counter
      target: レジで注文すればいいですか？
      pronunciation: reji de chūmon sureba ii desu ka
      english: Do I order at the till?
      responses:
        - target: はい、先にレジでお願いします。
          pronunciation: hai, saki ni reji de onegai shimasu
          meaning: Yes, at the till first, please.
        - target: お席で伺います。
          pronunciation: oseki de ukagaimasu
          meaning: We’ll take it at your table.
    order-takeaway:
      intent: order_takeaway
      target: 持ち帰りでお願いします。
      pronunciation: mochikaeri de onegai shimasu
      english: To take away, please.
      responses:
        - target: 袋にお入れしますか？
          pronunciation: fukuro ni oire shimasu ka
          meaning: Would you like it in a bag?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
        - target: お持ち帰りはやっておりません。
          pronunciation: omochikaeri wa yatte orimasen
          meaning: We don’t do takeaway.
    order-for-here:
      intent: order_for_here
      target: 店内でお願いします。
      pronunciation: tennai de onegai shimasu
      english: To have here, please.
      responses:
        - target: マグカップでよろしいですか？
          pronunciation: magukappu de yoroshii desu ka
          meaning: Is a mug all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 紙コップでお願いします。
              pronunciation: kami koppu de onegai shimasu
              english: A paper cup, please.
        - target: ただいま満席でございます。
          pronunciation: tadaima manseki de gozaimasu
          meaning: We’re full at the moment.
  Coffee:
    order-espresso:
      intent: order_espresso
      target: エスプレッソをください。
      pronunciation: esupuresso o kudasai
      english: An espresso, please.
      responses:
        - target: シングルとダブル、どちらになさいますか？
          pronunciation: shinguru to daburu, dochira ni nasaimasu ka
          meaning: Single or double?
          answers:
            - target: シングルでお願いします。
              pronunciation: shinguru de onegai shimasu
              english: Single, please.
            - target: ダブルでお願いします。
              pronunciation: daburu de onegai shimasu
              english: Double, please.
        - target: ドリップコーヒーのみになります。
          pronunciation: dorippu kōhī nomi ni narimasu
          meaning: We only do filter coffee.
    order-black-coffee:
      intent: order_black_coffee
      target: ブラックコーヒーの大きいサイズをください。
      pronunciation: burakku kōhī no ōkii saizu o kudasai
      english: A large black coffee, please.
      responses:
        - target: ホットですか、アイスですか？
          pronunciation: hotto desu ka, aisu desu ka
          meaning: Hot or iced?
          answers:
            - target: ホットでお願いします。
              pronunciation: hotto de onegai shimasu
              english: Hot, please.
            - target: アイスでお願いします。
              pronunciation: aisu de onegai shimasu
              english: Iced, please.
        - target: サイズは一つだけです。
          pronunciation: saizu wa hitotsu dake desu
          meaning: There’s only one size.
    blend:
      target: ブレンドを一つください。
      pronunciation: burendo o hitotsu kudasai
      english: One house coffee, please.
      responses:
        - target: ホットでよろしいですか？
          pronunciation: hotto de yoroshii desu ka
          meaning: Is hot all right?
          answers:
            - target: ホットでお願いします。
              pronunciation: hotto de onegai shimasu
              english: Hot, please.
            - target: アイスでお願いします。
              pronunciation: aisu de onegai shimasu
              english: Iced, please.
        - target: お淹れするのに五分ほどかかります。
          pronunciation: oire suru no ni gofun hodo kakarimasu
          audioText: おいれするのにごふんほどかかります。
          meaning: It takes about five minutes to brew.
    latte:
      intent: order_milky_coffee
      target: カフェラテをお願いします。
      pronunciation: kaferate o onegai shimasu
      english: A latte, please.
      responses:
        - target: 右のカウンターでお渡しします。
          pronunciation: migi no kauntā de owatashi shimasu
          meaning: Collect it from the counter on the right.
        - target: カフェオレならございます。
          pronunciation: kafeore nara gozaimasu
          meaning: We only do café au lait.
    decaf:
      intent: ask_decaf
      target: カフェインレスはありますか？
      pronunciation: kafeinresu wa arimasu ka
      english: Do you have decaf?
      responses:
        - target: はい、デカフェに変更できます。
          pronunciation: hai, dekafe ni henkō dekimasu
          meaning: Yes, we can make it decaf.
        - target: ハーブティーだけになります。
          pronunciation: hābutī dake ni narimasu
          meaning: Only herbal tea.
    oat-milk:
      intent: ask_oat_milk
      target: オーツミルクに変えられますか？
      pronunciation: ōtsu miruku ni kaeraremasu ka
      english: Can I switch to oat milk?
      responses:
        - target: プラス五十円でできます。
          pronunciation: purasu gojū en de dekimasu
          meaning: Yes, for fifty yen extra.
        - target: 豆乳ならございます。
          pronunciation: tōnyū nara gozaimasu
          meaning: We only have soya milk.
    beans:
      target: 酸味の少ない豆はどれですか？
      pronunciation: sanmi no sukunai mame wa dore desu ka
      english: Which beans are least acidic?
      responses:
        - target: 深煎りのマンデリンです。
          pronunciation: fukairi no manderin desu
          audioText: ふかいりのマンデリンです。
          meaning: The dark-roast Mandheling.
        - target: ブラジルが飲みやすいですよ。
          pronunciation: burajiru ga nomiyasui desu yo
          meaning: The Brazilian is easy to drink.
    extra-shot:
      target: ショットを追加できますか？
      pronunciation: shotto o tsuika dekimasu ka
      english: Can you add an extra shot?
      responses:
        - target: はい、ダブルにしますね。
          pronunciation: hai, daburu ni shimasu ne
          meaning: Yes, I’ll make it a double.
        - target: 当店はドリップのみです。
          pronunciation: tōten wa dorippu nomi desu
          meaning: We only do filter coffee.
    ask-iced-coffee:
      intent: ask_iced_coffee
      target: アイスコーヒーはありますか？
      pronunciation: aisu kōhī wa arimasu ka
      english: Do you do iced coffee?
      responses:
        - target: はい、ガムシロップはお使いですか？
          pronunciation: hai, gamu shiroppu wa otsukai desu ka
          meaning: Yes. Would you like sugar syrup?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
        - target: 夏だけのメニューです。
          pronunciation: natsu dake no menyū desu
          meaning: It’s only on the menu in summer.
  Drinks:
    hot-or-iced:
      speakerRole: staff
      target: ホットとアイス、どちらになさいますか？
      pronunciation: hotto to aisu, dochira ni nasaimasu ka
      english: Hot or iced?
      responses:
        - target: ホットでお願いします。
          pronunciation: hotto de onegai shimasu
          meaning: Hot, please.
        - target: アイスにします。
          pronunciation: aisu ni shimasu
          meaning: I’ll have it iced.
    size:
      speakerRole: staff
      target: サイズはいかがなさいますか？
      pronunciation: saizu wa ikaga nasaimasu ka
      english: What size would you like?
      responses:
        - target: 一番小さいのをください。
          pronunciation: ichiban chiisai no o kudasai
          meaning: The smallest, please.
        - target: 大きいのでお願いします。
          pronunciation: ōkii no de onegai shimasu
          meaning: Large, please.
    milk-sugar:
      speakerRole: staff
      target: お砂糖とミルクはお使いですか？
      pronunciation: osatō to miruku wa otsukai desu ka
      english: Do you take sugar and milk?
      responses:
        - target: ミルクだけください。
          pronunciation: miruku dake kudasai
          meaning: Just milk, please.
        - target: ブラックで大丈夫です。
          pronunciation: burakku de daijōbu desu
          meaning: Black is fine.
    tea:
      intent: order_tea
      target: 温かい紅茶をください。
      pronunciation: atatakai kōcha o kudasai
      english: A hot black tea, please.
      responses:
        - target: ミルクかレモンはお付けしますか？
          pronunciation: miruku ka remon wa otsuke shimasu ka
          meaning: With milk or lemon?
          answers:
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
            - target: ミルクをお願いします。
              pronunciation: miruku o onegai shimasu
              english: Milk, please.
            - target: レモンをお願いします。
              pronunciation: remon o onegai shimasu
              english: Lemon, please.
        - target: ポットでお持ちします。
          pronunciation: potto de omochi shimasu
          meaning: I’ll bring it in a pot.
    matcha:
      target: 抹茶ラテは甘いですか？
      pronunciation: matcha rate wa amai desu ka
      english: Is the matcha latte sweet?
      responses:
        - target: はい、お砂糖が入っています。
          pronunciation: hai, osatō ga haitte imasu
          meaning: Yes, it has sugar in it.
        - target: シロップ抜きにもできます。
          pronunciation: shiroppu nuki ni mo dekimasu
          meaning: We can leave out the syrup.
    less-ice:
      target: 氷は少なめでお願いします。
      pronunciation: kōri wa sukuname de onegai shimasu
      english: Not much ice, please.
      responses:
        - target: 少なめですね。
          pronunciation: sukuname desu ne
          meaning: Light on the ice, then.
        - target: 量が少し減りますが、よろしいですか？
          pronunciation: ryō ga sukoshi herimasu ga, yoroshii desu ka
          meaning: The glass will be less full. Is that all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: では、普通でお願いします。
              pronunciation: de wa, futsū de onegai shimasu
              english: The usual amount, then.
    child-drink:
      target: 子ども向けの飲み物はありますか？
      pronunciation: kodomo muke no nomimono wa arimasu ka
      english: Is there a drink for children?
      responses:
        - target: りんごジュースがございます。
          pronunciation: ringo jūsu ga gozaimasu
          meaning: We have apple juice.
        - target: ココアはいかがですか？
          pronunciation: kokoa wa ikaga desu ka
          meaning: How about cocoa?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: お水で大丈夫です。
              pronunciation: omizu de daijōbu desu
              english: Water is fine.
    order-orange-juice:
      intent: order_orange_juice
      target: オレンジジュースをください。
      pronunciation: orenji jūsu o kudasai
      english: An orange juice, please.
      responses:
        - target: 氷はお入れしますか？
          pronunciation: kōri wa oire shimasu ka
          meaning: With ice?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
        - target: りんごジュースしかございません。
          pronunciation: ringo jūsu shika gozaimasen
          meaning: We only have apple juice.
  Food:
    morning-set:
      target: モーニングはまだ頼めますか？
      pronunciation: mōningu wa mada tanomemasu ka
      english: Can I still order the breakfast set?
      responses:
        - target: はい、十一時までです。
          pronunciation: hai, jūichiji made desu
          meaning: Yes, until eleven.
        - target: 本日は終了しました。
          pronunciation: honjitsu wa shūryō shimashita
          meaning: It has finished for today.
    cake:
      target: 今日のケーキは何ですか？
      pronunciation: kyō no kēki wa nan desu ka
      audioText: 今日のケーキはなんですか？
      english: What’s today’s cake?
      responses:
        - target: モンブランです。
          pronunciation: monburan desu
          meaning: Chestnut Mont Blanc.
        - target: ショーケースからお選びください。
          pronunciation: shōkēsu kara oerabi kudasai
          meaning: Please choose from the display.
    set:
      target: 飲み物とセットにできますか？
      pronunciation: nomimono to setto ni dekimasu ka
      english: Can I have it as a set with a drink?
      responses:
        - target: はい、百円お得になります。
          pronunciation: hai, hyaku en otoku ni narimasu
          meaning: Yes, it saves you a hundred yen.
        - target: セットは二時からです。
          pronunciation: setto wa niji kara desu
          meaning: Sets start at two.
    light-meal:
      target: 軽く食べられるものはありますか？
      pronunciation: karuku taberareru mono wa arimasu ka
      english: Do you have anything light to eat?
      responses:
        - target: サンドイッチとトーストがございます。
          pronunciation: sandoitchi to tōsuto ga gozaimasu
          meaning: We have sandwiches and toast.
        - target: 焼き菓子だけです。
          pronunciation: yakigashi dake desu
          meaning: Only small cakes and biscuits.
    pudding:
      target: プリンはまだ残っていますか？
      pronunciation: purin wa mada nokotte imasu ka
      english: Is there any crème caramel left?
      responses:
        - target: あと一つございます。
          pronunciation: ato hitotsu gozaimasu
          meaning: There’s one left.
        - target: 売り切れてしまいました。
          pronunciation: urikirete shimaimashita
          meaning: It has sold out.
    two-forks:
      target: フォークを二本もらえますか？
      pronunciation: fōku o nihon moraemasu ka
      english: Could we have two forks?
      responses:
        - target: お皿もお持ちしますね。
          pronunciation: osara mo omochi shimasu ne
          meaning: I’ll bring a plate as well.
        - target: あちらからお取りください。
          pronunciation: achira kara otori kudasai
          meaning: Please take them from over there.
    order-ice-cream:
      intent: order_ice_cream
      target: アイスをダブルで、コーンでお願いします。
      pronunciation: aisu o daburu de, kōn de onegai shimasu
      english: Two scoops in a cone, please.
      responses:
        - target: 味を二つお選びください。
          pronunciation: aji o futatsu oerabi kudasai
          meaning: Please choose two flavours.
        - target: すみません、カップのみです。
          pronunciation: sumimasen, kappu nomi desu
          meaning: Sorry, we only have cups.
  At the table:
    wifi:
      intent: ask_wifi_password
      target: ワイファイのパスワードを教えてください。
      pronunciation: waifai no pasuwādo o oshiete kudasai
      english: Please tell me the Wi-Fi password.
      responses:
        - target: レシートに書いてあります。
          pronunciation: reshīto ni kaite arimasu
          meaning: It’s on your receipt.
        - target: ワイファイはございません。
          pronunciation: waifai wa gozaimasen
          meaning: We have no Wi-Fi.
    socket:
      target: コンセントを使ってもいいですか？
      pronunciation: konsento o tsukatte mo ii desu ka
      english: May I use the power socket?
      responses:
        - target: カウンター席でお使いください。
          pronunciation: kauntā seki de otsukai kudasai
          meaning: Use the ones at the counter seats.
        - target: 充電はご遠慮ください。
          pronunciation: jūden wa goenryo kudasai
          meaning: No charging, please.
    laptop:
      target: パソコンで作業してもいいですか？
      pronunciation: pasokon de sagyō shite mo ii desu ka
      english: May I work on my laptop?
      responses:
        - target: 混雑時は一時間まででお願いします。
          pronunciation: konzatsuji wa ichijikan made de onegai shimasu
          meaning: One hour at most when we’re busy, please.
        - target: 週末はお断りしております。
          pronunciation: shūmatsu wa okotowari shite orimasu
          meaning: Not at weekends.
    water:
      target: お水をもう一杯いただけますか？
      pronunciation: omizu o mō ippai itadakemasu ka
      english: Could I have another glass of water?
      responses:
        - target: ただいまお持ちします。
          pronunciation: tadaima omochi shimasu
          meaning: I’ll bring it right away.
        - target: お水はセルフサービスです。
          pronunciation: omizu wa serufu sābisu desu
          meaning: Water is self-service.
    refill:
      target: コーヒーのおかわりはできますか？
      pronunciation: kōhī no okawari wa dekimasu ka
      english: Can I get a coffee refill?
      responses:
        - target: 二杯目は半額です。
          pronunciation: nihaime wa hangaku desu
          meaning: The second cup is half price.
        - target: 通常のお値段になります。
          pronunciation: tsūjō no onedan ni narimasu
          meaning: It’s the usual price.
    closing:
      answerInput: time
      target: ラストオーダーは何時ですか？
      pronunciation: rasuto ōdā wa nanji desu ka
      audioText: ラストオーダーはなんじですか？
      english: When are last orders?
      responses:
        - target: 七時半です。
          pronunciation: shichiji han desu
          audioText: しちじ半です。
          meaning: Half past seven.
        - target: あと五分です。
          pronunciation: ato gofun desu
          audioText: あとごふんです。
          meaning: In five minutes.
    ask-charge-phone:
      intent: ask_charge_phone
      target: ここでスマホを充電してもいいですか？
      pronunciation: koko de sumaho o jūden shite mo ii desu ka
      english: May I charge my phone here?
      responses:
        - target: 足元のコンセントをどうぞ。
          pronunciation: ashimoto no konsento o dōzo
          meaning: Use the socket by your feet.
        - target: すみません、お断りしております。
          pronunciation: sumimasen, okotowari shite orimasu
          meaning: Sorry, we don’t allow it.
    ask-warm-baby-bottle:
      intent: ask_warm_baby_bottle
      target: 赤ちゃんのミルクを温めてもらえますか？
      pronunciation: akachan no miruku o atatamete moraemasu ka
      english: Could you warm up my baby’s bottle?
      responses:
        - target: 湯せん用のお湯をお持ちします。
          pronunciation: yusen’yō no oyu o omochi shimasu
          meaning: I’ll bring hot water to stand it in.
        - target: 申し訳ありません、お預かりできないんです。
          pronunciation: mōshiwake arimasen, oazukari dekinai n desu
          meaning: I’m sorry, we aren’t allowed to take it.
  Paying and leaving:
    pay-where:
      target: 支払いは席でできますか？
      pronunciation: shiharai wa seki de dekimasu ka
      english: Can I pay at the table?
      responses:
        - target: 伝票をレジまでお持ちください。
          pronunciation: denpyō o reji made omochi kudasai
          meaning: Please take the slip to the till.
        - target: はい、こちらで承ります。
          pronunciation: hai, kochira de uketamawarimasu
          meaning: Yes, I can take it here.
    payment:
      speakerRole: staff
      target: お支払いはどうなさいますか？
      pronunciation: oshiharai wa dō nasaimasu ka
      english: How would you like to pay?
      responses:
        - target: カードでお願いします。
          pronunciation: kādo de onegai shimasu
          meaning: By card, please.
        - target: 現金で払います。
          pronunciation: genkin de haraimasu
          meaning: I’ll pay cash.
    suica:
      target: スイカで払えますか？
      pronunciation: suika de haraemasu ka
      english: Can I pay with Suica?
      responses:
        - target: こちらにタッチしてください。
          pronunciation: kochira ni tatchi shite kudasai
          meaning: Tap here, please.
        - target: 現金のみとなっております。
          pronunciation: genkin nomi to natte orimasu
          meaning: It’s cash only.
    tray:
      target: トレーはどこに返せばいいですか？
      pronunciation: torē wa doko ni kaeseba ii desu ka
      english: Where do I return the tray?
      responses:
        - target: 奥の返却口にお願いします。
          pronunciation: oku no henkyakuguchi ni onegai shimasu
          audioText: 奥のヘンキャクグチにお願いします。
          meaning: At the hatch at the back, please.
        - target: そのままで結構です。
          pronunciation: sono mama de kekkō desu
          meaning: Just leave it there.
    buy-beans:
      target: コーヒー豆は買えますか？
      pronunciation: kōhī mame wa kaemasu ka
      english: Can I buy coffee beans?
      responses:
        - target: はい、お挽きしますか？
          pronunciation: hai, ohiki shimasu ka
          meaning: Yes. Shall I grind them?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 豆のままでください。
              pronunciation: mame no mama de kudasai
              english: Whole beans, please.
        - target: 豆の販売はしておりません。
          pronunciation: mame no hanbai wa shite orimasen
          meaning: We don’t sell beans.
    ask-amount-owed:
      intent: ask_amount_owed
      target: お会計はいくらですか？
      pronunciation: okaikei wa ikura desu ka
      english: How much do I owe you?
      responses:
        - target: 六百五十円です。
          pronunciation: roppyakugojū en desu
          audioText: ろっぴゃくごじゅうえんです。
          meaning: That’s 650 yen.
        - target: お会計はお帰りの際で結構です。
          pronunciation: okaikei wa okaeri no sai de kekkō desu
          meaning: You can pay when you leave.
  Problems:
    not-come:
      target: 飲み物がまだ来ていません。
      pronunciation: nomimono ga mada kite imasen
      english: My drink hasn’t come yet.
      responses:
        - target: すぐ確認いたします。
          pronunciation: sugu kakunin itashimasu
          meaning: I’ll check right away.
        - target: 番号札を拝見できますか？
          pronunciation: bangōfuda o haiken dekimasu ka
          audioText: ばんごうふだを拝見できますか？
          meaning: May I see your number?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: もらっていません。
              pronunciation: moratte imasen
              english: I wasn’t given one.
    wrong-drink:
      target: アイスではなくホットを頼みました。
      pronunciation: aisu de wa naku hotto o tanomimashita
      english: I ordered hot, not iced.
      responses:
        - target: すぐにお作り直しいたします。
          pronunciation: sugu ni otsukurinaoshi itashimasu
          meaning: I’ll remake it right away.
        - target: 失礼しました。お取り替えします。
          pronunciation: shitsurei shimashita. otorikae shimasu
          meaning: I’m sorry. I’ll change it.
    spilt:
      target: すみません、こぼしてしまいました。
      pronunciation: sumimasen, koboshite shimaimashita
      english: Sorry, I’ve spilt it.
      responses:
        - target: お洋服は大丈夫ですか？
          pronunciation: oyōfuku wa daijōbu desu ka
          meaning: Are your clothes all right?
          answers:
            - target: はい、大丈夫です。
              pronunciation: hai, daijōbu desu
              english: Yes, they’re fine.
            - target: おしぼりをもらえますか？
              pronunciation: oshibori o moraemasu ka
              english: Could I have a damp towel?
        - target: こちらで拭きますね。
          pronunciation: kochira de fukimasu ne
          meaning: We’ll wipe it up.
    umbrella:
      target: 席に傘を忘れました。
      pronunciation: seki ni kasa o wasuremashita
      english: I left my umbrella at my seat.
      responses:
        - target: こちらでしょうか？
          pronunciation: kochira deshō ka
          meaning: Is it this one?
          answers:
            - target: はい、そうです。
              pronunciation: hai, sō desu
              english: Yes, that’s right.
            - target: いいえ、違います。
              pronunciation: iie, chigaimasu
              english: No, that’s not it.
        - target: どちらのお席でしたか？
          pronunciation: dochira no oseki deshita ka
          meaning: Where were you sitting?
          answers:
            - target: あそこの席です。
              pronunciation: asoko no seki desu
              english: That seat over there.
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
