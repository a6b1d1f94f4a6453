note: >-
  The cashier asks the same few quick questions every time: heating, chopsticks, a bag and a points card. “Onegai shimasu” accepts and
  “daijōbu desu” declines. Queue at the footprints on the floor, and choose how to pay on the screen facing you.
sections:
  At the till:
    next:
      speakerRole: staff
      target: お次のお客様、こちらへどうぞ。
      pronunciation: otsugi no okyakusama, kochira e dōzo
      english: Next customer, over here please.
      responses:
        - target: これをお願いします。
          pronunciation: kore o onegai shimasu
          meaning: These, please.
        - target: お先にどうぞ。
          pronunciation: osaki ni dōzo
          meaning: After you.
    heat:
      speakerRole: staff
      target: お弁当は温めますか？
      pronunciation: obentō wa atatamemasu ka
      english: Shall I heat your meal?
      responses:
        - target: はい、温めてください。
          pronunciation: hai, atatamete kudasai
          meaning: Yes, please heat it.
        - target: そのままで大丈夫です。
          pronunciation: sono mama de daijōbu desu
          meaning: It’s fine as it is.
    cutlery:
      speakerRole: staff
      target: お箸かスプーンはお付けしますか？
      pronunciation: ohashi ka supūn wa otsuke shimasu ka
      english: Would you like chopsticks or a spoon?
      responses:
        - target: お箸をください。
          pronunciation: ohashi o kudasai
          meaning: Chopsticks, please.
        - target: フォークはありますか？
          pronunciation: fōku wa arimasu ka
          meaning: Do you have a fork?
    bag:
      speakerRole: staff
      target: 袋はお分けしますか？
      pronunciation: fukuro wa owake shimasu ka
      english: Shall I bag hot and cold things separately?
      responses:
        - target: 一緒でいいです。
          pronunciation: issho de ii desu
          meaning: Together is fine.
        - target: 袋は要りません。
          pronunciation: fukuro wa irimasen
          meaning: I don’t need a bag.
    age:
      speakerRole: staff
      target: 年齢確認のボタンを押してください。
      pronunciation: nenrei kakunin no botan o oshite kudasai
      english: Please press the button to confirm your age.
      responses:
        - target: ここですか？
          pronunciation: koko desu ka
          meaning: Here?
        - target: パスポートも見せますか？
          pronunciation: pasupōto mo misemasu ka
          meaning: Do you need my passport too?
    screen:
      speakerRole: staff
      target: 画面でお支払い方法を選んでください。
      pronunciation: gamen de oshiharai hōhō o erande kudasai
      english: Please choose how to pay on the screen.
      responses:
        - target: 現金はどれですか？
          pronunciation: genkin wa dore desu ka
          meaning: Which one is cash?
        - target: 交通系でお願いします。
          pronunciation: kōtsūkei de onegai shimasu
          meaning: With my travel card, please.
    top-up:
      isKeyPhrase: true
      target: スイカに{yen}チャージしてください。
      pronunciation: suika ni {yen} chāji shite kudasai
      english: Please put {yen} on my Suica.
      slots: {yen: small_yen=2000}
      responses:
        - target: カードをここに置いてください。
          pronunciation: kādo o koko ni oite kudasai
          meaning: Rest your card here.
        - target: 現金でお願いします。
          pronunciation: genkin de onegai shimasu
          meaning: That has to be cash.
  Food and drink:
    chicken:
      isKeyPhrase: true
      target: レジ横のチキンを一つください。
      pronunciation: reji yoko no chikin o hitotsu kudasai
      english: One of the chicken pieces by the till, please.
      responses:
        - target: 普通のと辛いのがあります。
          pronunciation: futsū no to karai no ga arimasu
          audioText: 普通のとからいのがあります。
          meaning: There’s regular and spicy.
        - target: 今揚げているので五分かかります。
          pronunciation: ima agete iru node gofun kakarimasu
          audioText: 今揚げているのでごふんかかります。
          meaning: It’s frying now, so five minutes.
    bun:
      target: 肉まんはもう温まっていますか？
      pronunciation: nikuman wa mō atatamatte imasu ka
      english: Are the pork buns hot yet?
      responses:
        - target: はい、からしは付けますか？
          pronunciation: hai, karashi wa tsukemasu ka
          meaning: Yes. Do you want mustard?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
        - target: まだ準備中です。
          pronunciation: mada junbichū desu
          meaning: They’re not ready yet.
    oden:
      target: おでんの大根と卵をください。
      pronunciation: oden no daikon to tamago o kudasai
      english: Radish and egg from the oden pot, please.
      responses:
        - target: つゆは多めにしますか？
          pronunciation: tsuyu wa ōme ni shimasu ka
          meaning: With plenty of broth?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 普通でお願いします。
              pronunciation: futsū de onegai shimasu
              english: The usual amount, please.
        - target: 容器にご自分でお取りください。
          pronunciation: yōki ni gojibun de otori kudasai
          meaning: Please serve yourself into a tub.
    coffee:
      isKeyPhrase: true
      isWidgetEligible: true
      target: コーヒーはどうやって買えばいいですか？
      pronunciation: kōhī wa dō yatte kaeba ii desu ka
      english: How do I buy a coffee?
      responses:
        - target: カップをお渡しするので、機械で入れてください。
          pronunciation: kappu o owatashi suru node, kikai de irete kudasai
          meaning: I give you a cup and you fill it at the machine.
        - target: アイスは冷凍庫のカップをお持ちください。
          pronunciation: aisu wa reitōko no kappu o omochi kudasai
          meaning: For iced, bring a cup from the freezer.
    onigiri:
      isWidgetEligible: true
      target: このおにぎりの具は何ですか？
      pronunciation: kono onigiri no gu wa nan desu ka
      audioText: このおにぎりの具はなんですか？
      english: What’s the filling in this rice ball?
      responses:
        - target: ツナマヨです。
          pronunciation: tsunamayo desu
          meaning: Tuna mayonnaise.
        - target: 梅です。酸っぱいですよ。
          pronunciation: ume desu. suppai desu yo
          meaning: Pickled plum. It’s sour.
    hot-water:
      isWidgetEligible: true
      target: カップ麺のお湯はありますか？
      pronunciation: kappumen no oyu wa arimasu ka
      english: Is there hot water for cup noodles?
      responses:
        - target: あちらのポットをどうぞ。
          pronunciation: achira no potto o dōzo
          meaning: Use the dispenser over there.
        - target: 今、沸かしています。
          pronunciation: ima, wakashite imasu
          meaning: It’s just heating up.
    eat-in:
      target: イートインを使ってもいいですか？
      pronunciation: ītoin o tsukatte mo ii desu ka
      english: May I use the seating area?
      responses:
        - target: どうぞ。税率が変わります。
          pronunciation: dōzo. zeiritsu ga kawarimasu
          meaning: Yes. The tax rate is different.
        - target: 夜間は閉めています。
          pronunciation: yakan wa shimete imasu
          meaning: It’s closed at night.
  Services:
    toilet:
      isKeyPhrase: true
      target: トイレをお借りできますか？
      pronunciation: toire o okari dekimasu ka
      english: May I use the toilet?
      responses:
        - target: 雑誌の棚の奥です。
          pronunciation: zasshi no tana no oku desu
          meaning: It’s beyond the magazines.
        - target: 当店は貸し出しておりません。
          pronunciation: tōten wa kashidashite orimasen
          meaning: It isn’t open to customers here.
    atm:
      isKeyPhrase: true
      target: このATMで海外のカードは使えますか？
      pronunciation: kono ētīemu de kaigai no kādo wa tsukaemasu ka
      english: Does this cash machine take foreign cards?
      responses:
        - target: はい、英語も選べます。
          pronunciation: hai, eigo mo erabemasu
          meaning: Yes, and you can choose English.
        - target: だめなら郵便局で試してください。
          pronunciation: dame nara yūbinkyoku de tameshite kudasai
          meaning: If it fails, try the post office.
    print:
      target: スマホから印刷したいです。
      pronunciation: sumaho kara insatsu shitai desu
      english: I’d like to print from my phone.
      responses:
        - target: コピー機にワイファイでつないでください。
          pronunciation: kopīki ni waifai de tsunaide kudasai
          meaning: Connect to the copier by Wi-Fi.
        - target: 小銭が必要です。
          pronunciation: kozeni ga hitsuyō desu
          meaning: You’ll need coins.
    tickets:
      target: この番号でチケットを発券できますか？
      pronunciation: kono bangō de chiketto o hakken dekimasu ka
      english: Can you print my tickets from this number?
      responses:
        - target: はい、こちらにサインをお願いします。
          pronunciation: hai, kochira ni sain o onegai shimasu
          meaning: Yes, sign here, please.
        - target: これは別のコンビニ用です。
          pronunciation: kore wa betsu no konbiniyō desu
          meaning: This is for a different chain.
    parcel:
      target: ここから宅配便を送れますか？
      pronunciation: koko kara takuhaibin o okuremasu ka
      english: Can I send a parcel from here?
      responses:
        - target: 伝票を書いてください。サイズを測ります。
          pronunciation: denpyō o kaite kudasai. saizu o hakarimasu
          meaning: Fill in the label, and I’ll measure it.
        - target: 今日の集荷は終わったので、発送は明日です。
          pronunciation: kyō no shūka wa owatta node, hassō wa ashita desu
          meaning: Today’s collection has gone, so it leaves tomorrow.
    stamps:
      target: 海外へのはがき用の切手をください。
      pronunciation: kaigai e no hagakiyō no kitte o kudasai
      english: A stamp for a postcard abroad, please.
      responses:
        - target: 何枚ですか？
          pronunciation: nanmai desu ka
          audioText: なんまいですか？
          meaning: How many?
          answers:
            - target: '{sheets}お願いします。'
              pronunciation: '{sheets} onegai shimasu'
              english: '{sheets}, please.'
              slots: {sheets: sheets}
            - target: 一枚だけです。
              pronunciation: ichimai dake desu
              audioText: いちまいだけです。
              english: Just one.
        - target: その金額の切手は切らしています。
          pronunciation: sono kingaku no kitte wa kirashite imasu
          meaning: We’re out of that value.
    charger:
      target: 充電ケーブルは売っていますか？
      pronunciation: jūden kēburu wa utte imasu ka
      english: Do you sell charging cables?
      responses:
        - target: 電池の横にあります。
          pronunciation: denchi no yoko ni arimasu
          meaning: Next to the batteries.
        - target: レンタルのバッテリーもありますよ。
          pronunciation: rentaru no batterī mo arimasu yo
          meaning: There are power banks for hire too.
