note: >-
  At a shrine, bow at the gate and rinse your hands, then offer a coin, bow twice, clap twice and bow again. At a Buddhist temple, put your
  palms together without clapping. Take off shoes and hats indoors, and do not photograph altars or people at prayer.
sections:
  Arriving:
    fee:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: 拝観料はかかりますか？
      pronunciation: haikanryō wa kakarimasu ka
      english: Is there an entrance fee?
      responses:
        - target: 境内は無料です。
          pronunciation: keidai wa muryō desu
          audioText: ケイダイは無料です。
          meaning: The grounds are free.
        - target: 本堂の中は五百円です。
          pronunciation: hondō no naka wa gohyaku en desu
          meaning: It’s five hundred yen for the main hall.
    anyone:
      target: 信者でなくてもお参りできますか？
      pronunciation: shinja de nakute mo omairi dekimasu ka
      english: May I pay my respects if I’m not a believer?
      responses:
        - target: どなたでもお参りいただけます。
          pronunciation: donata de mo omairi itadakemasu
          meaning: Everyone is welcome to.
        - target: 見学だけでも結構ですよ。
          pronunciation: kengaku dake de mo kekkō desu yo
          meaning: It’s fine just to look, too.
    purify:
      isKeyPhrase: true
      target: 手の清め方を教えてください。
      pronunciation: te no kiyomekata o oshiete kudasai
      audioText: 手の清めかたを教えてください。
      english: Please show me how to purify my hands.
      responses:
        - target: 左手、右手、口の順です。
          pronunciation: hidarite, migite, kuchi no jun desu
          meaning: Left hand, right hand, then mouth.
        - target: ひしゃくに口をつけないでくださいね。
          pronunciation: hishaku ni kuchi o tsukenaide kudasai ne
          meaning: Don’t put the ladle to your lips.
    gate-closes:
      isWidgetEligible: true
      answerInput: time
      target: 門は何時に閉まりますか？
      pronunciation: mon wa nanji ni shimarimasu ka
      audioText: 門はなんじに閉まりますか？
      english: When do the gates close?
      responses:
        - target: 日没に閉まります。
          pronunciation: nichibotsu ni shimarimasu
          meaning: At sunset.
        - target: お参りはいつでもできます。
          pronunciation: omairi wa itsu de mo dekimasu
          meaning: You can come to pray at any time.
    hats:
      speakerRole: staff
      target: 堂内では帽子をお取りください。
      pronunciation: dōnai de wa bōshi o otori kudasai
      english: Please take off your hat in the hall.
      responses:
        - target: 失礼しました。
          pronunciation: shitsurei shimashita
          meaning: I beg your pardon.
        - target: 靴も脱ぎますか？
          pronunciation: kutsu mo nugimasu ka
          meaning: Shoes as well?
  Praying:
    clap:
      isKeyPhrase: true
      target: ここでは手をたたきますか？
      pronunciation: koko de wa te o tatakimasu ka
      english: Do I clap here?
      responses:
        - target: はい、二礼、二拍手、一礼です。
          pronunciation: hai, nirei, nihakushu, ichirei desu
          audioText: はい、にれい、ニハクシュ、一礼です。
          meaning: Yes. Two bows, two claps, one bow.
        - target: お寺なので、静かに手を合わせます。
          pronunciation: otera na node, shizuka ni te o awasemasu
          meaning: This is a temple, so just join your hands quietly.
    offering:
      answerInput: price
      target: お賽銭はいくらがいいですか？
      pronunciation: osaisen wa ikura ga ii desu ka
      audioText: おさいせんはいくらがいいですか？
      english: How much should I offer?
      responses:
        - target: お気持ちで結構です。
          pronunciation: okimochi de kekkō desu
          meaning: Whatever you feel is right.
        - target: 五円玉は縁起がいいと言われます。
          pronunciation: goendama wa engi ga ii to iwaremasu
          audioText: ゴエンダマは縁起がいいと言われます。
          meaning: A five-yen coin is said to be lucky.
    deity:
      target: どなたが祀られていますか？
      pronunciation: donata ga matsurarete imasu ka
      audioText: どなたがまつられていますか？
      english: Who is enshrined here?
      responses:
        - target: 学問の神様です。
          pronunciation: gakumon no kamisama desu
          meaning: The god of learning.
        - target: 観音様です。
          pronunciation: kannon-sama desu
          meaning: Kannon, the bodhisattva of compassion.
    incense:
      target: お線香をあげてもいいですか？
      pronunciation: osenkō o agete mo ii desu ka
      english: May I offer incense?
      responses:
        - target: あちらで火をつけてください。
          pronunciation: achira de hi o tsukete kudasai
          meaning: Light it over there.
        - target: 火は吹かずに、手であおいで消してください。
          pronunciation: hi wa fukazu ni, te de aoide keshite kudasai
          meaning: Wave the flame out rather than blowing.
    bell:
      target: 鐘をついてもいいですか？
      pronunciation: kane o tsuite mo ii desu ka
      english: May I ring the temple bell?
      responses:
        - target: お参りの前に一回どうぞ。
          pronunciation: omairi no mae ni ikkai dōzo
          meaning: Once, before you pray.
        - target: 大みそかだけです。
          pronunciation: ōmisoka dake desu
          meaning: Only on New Year’s Eve.
    blessing:
      target: ご祈祷を受けたいです。
      pronunciation: gokitō o uketai desu
      audioText: ごきとうを受けたいです。
      english: I’d like to receive a blessing.
      responses:
        - target: お名前とお願い事をお書きください。
          pronunciation: onamae to onegaigoto o okaki kudasai
          meaning: Write your name and your wish.
        - target: 次は十一時からです。
          pronunciation: tsugi wa jūichiji kara desu
          meaning: The next is at eleven.
    meditation:
      target: 座禅の体験はできますか？
      pronunciation: zazen no taiken wa dekimasu ka
      english: Can I try seated meditation?
      responses:
        - target: 日曜の朝に行っています。
          pronunciation: nichiyō no asa ni okonatte imasu
          audioText: 日曜の朝におこなっています。
          meaning: We hold it on Sunday mornings.
        - target: 写経ならいつでもできます。
          pronunciation: shakyō nara itsu de mo dekimasu
          meaning: You can copy a sutra at any time instead.
    no-photo:
      speakerRole: staff
      target: ここから先は撮影をお控えください。
      pronunciation: koko kara saki wa satsuei o ohikae kudasai
      english: No photography beyond this point, please.
      responses:
        - target: はい、カメラをしまいます。
          pronunciation: hai, kamera o shimaimasu
          meaning: I’ll put my camera away.
        - target: お庭は撮ってもいいですか？
          pronunciation: oniwa wa totte mo ii desu ka
          meaning: May I photograph the garden?
  Charms and seals:
    goshuin:
      isKeyPhrase: true
      target: 御朱印をお願いします。
      pronunciation: goshuin o onegai shimasu
      audioText: ごしゅいんをお願いします。
      english: A calligraphy seal, please.
      responses:
        - target: 書くページを開いてお出しください。
          pronunciation: kaku pēji o hiraite odashi kudasai
          audioText: 書くページをひらいてお出しください。
          meaning: Hand me your book open at the page.
        - target: 今日は書き置きのみです。
          pronunciation: kyō wa kakioki nomi desu
          meaning: Only ready-written sheets today.
    seal-book:
      speakerRole: staff
      target: 御朱印帳はお持ちですか？
      pronunciation: goshuinchō wa omochi desu ka
      audioText: ゴシュインチョウはお持ちですか？
      english: Do you have a seal book?
      responses:
        - target: はい、こちらです。
          pronunciation: hai, kochira desu
          meaning: Yes, here it is.
        - target: 一冊いただきたいです。
          pronunciation: issatsu itadakitai desu
          meaning: I’d like to get one.
    charm:
      isKeyPhrase: true
      target: 旅の安全のお守りはどれですか？
      pronunciation: tabi no anzen no omamori wa dore desu ka
      english: Which charm is for safe travel?
      responses:
        - target: こちらです。八百円お納めください。
          pronunciation: kochira desu. happyaku en oosame kudasai
          meaning: This one. The offering is eight hundred yen.
        - target: 交通安全のお守りがよいでしょう。
          pronunciation: kōtsū anzen no omamori ga yoi deshō
          meaning: The road safety charm would suit.
    fortune:
      isWidgetEligible: true
      target: 英語のおみくじはありますか？
      pronunciation: eigo no omikuji wa arimasu ka
      english: Are there fortune slips in English?
      responses:
        - target: 裏に英語が書いてあります。
          pronunciation: ura ni eigo ga kaite arimasu
          meaning: There’s English on the back.
        - target: 日本語だけですが、お読みしますよ。
          pronunciation: nihongo dake desu ga, oyomi shimasu yo
          meaning: Only Japanese, but I’ll read it for you.
    luck:
      target: このおみくじは良い結果ですか？
      pronunciation: kono omikuji wa yoi kekka desu ka
      english: Is this a good fortune?
      responses:
        - target: 大吉です。一番いいですよ。
          pronunciation: daikichi desu. ichiban ii desu yo
          audioText: だいきちです。一番いいですよ。
          meaning: Great blessing, the best there is.
        - target: 凶ですね。あちらに結んでください。
          pronunciation: kyō desu ne. achira ni musunde kudasai
          meaning: It’s bad luck. Tie it up over there.
    ema:
      target: 絵馬は英語で書いてもいいですか？
      pronunciation: ema wa eigo de kaite mo ii desu ka
      english: May I write my prayer plaque in English?
      responses:
        - target: どの言葉でも届きますよ。
          pronunciation: dono kotoba de mo todokimasu yo
          meaning: It gets through in any language.
        - target: はい、書いたらあちらに掛けてください。
          pronunciation: hai, kaitara achira ni kakete kudasai
          meaning: Yes, then hang it over there.
    old-charm:
      target: 古いお守りはどこに返せばいいですか？
      pronunciation: furui omamori wa doko ni kaeseba ii desu ka
      english: Where do I return an old charm?
      responses:
        - target: 門の横の箱に納めてください。
          pronunciation: mon no yoko no hako ni osamete kudasai
          meaning: Put it in the box by the gate.
        - target: お寺のものはお寺へお返しください。
          pronunciation: otera no mono wa otera e okaeshi kudasai
          meaning: A temple’s charm should go back to a temple.
    ceremony:
      target: 今、何の行事をしていますか？
      pronunciation: ima, nan no gyōji o shite imasu ka
      audioText: 今、なんの行事をしていますか？
      english: What ceremony is going on?
      responses:
        - target: 結婚式です。道をお空けください。
          pronunciation: kekkonshiki desu. michi o oake kudasai
          audioText: 結婚式です。道をおあけください。
          meaning: A wedding. Please make way.
        - target: 七五三のお参りです。
          pronunciation: shichigosan no omairi desu
          audioText: しちごさんのお参りです。
          meaning: It’s the blessing for children of three, five and seven.
