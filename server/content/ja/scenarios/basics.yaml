note: >-
  “Sumimasen” is the most useful word you have: it gets attention, apologises and says thank you. A slight bow goes with any greeting. People rarely say a flat no, so take “chotto” with a pause, or crossed hands, as a refusal.
sections:
  Greetings:
    hello:
      target: こんにちは。
      pronunciation: konnichiwa
      english: Hello.
      responses:
        - target: こんにちは。いい天気ですね。
          pronunciation: konnichiwa. ii tenki desu ne
          meaning: Hello. Lovely weather, isn’t it?
        - target: いらっしゃいませ。
          pronunciation: irasshaimase
          meaning: Welcome.
    good-morning:
      target: おはようございます。
      pronunciation: ohayō gozaimasu
      english: Good morning.
      responses:
        - target: おはようございます。お早いですね。
          pronunciation: ohayō gozaimasu. ohayai desu ne
          meaning: Good morning. You’re up early.
        - target: よく眠れましたか？
          pronunciation: yoku nemuremashita ka
          meaning: Did you sleep well?
    good-evening:
      target: こんばんは。
      pronunciation: konbanwa
      english: Good evening.
      responses:
        - target: こんばんは。どうぞ中へ。
          pronunciation: konbanwa. dōzo naka e
          meaning: Good evening. Come in.
        - target: お帰りなさいませ。
          pronunciation: okaerinasaimase
          meaning: Welcome back.
    good-night:
      target: おやすみなさい。
      pronunciation: oyasuminasai
      english: Good night.
      responses:
        - target: ごゆっくりお休みください。
          pronunciation: goyukkuri oyasumi kudasai
          meaning: Sleep well.
        - target: また明日。
          pronunciation: mata ashita
          meaning: See you tomorrow.
    goodbye:
      target: では、失礼します。
      pronunciation: dewa, shitsurei shimasu
      english: Goodbye, then.
      responses:
        - target: お気をつけて。
          pronunciation: oki o tsukete
          meaning: Take care.
        - target: よい旅を。
          pronunciation: yoi tabi o
          meaning: Have a good trip.
    nice-to-meet:
      target: はじめまして。よろしくお願いします。
      pronunciation: hajimemashite. yoroshiku onegai shimasu
      english: Pleased to meet you.
      responses:
        - target: こちらこそ。
          pronunciation: kochira koso
          meaning: Likewise.
        - target: お名前は？
          pronunciation: onamae wa
          meaning: What’s your name?
    where-from:
      speakerRole: staff
      target: どちらからいらっしゃいましたか？
      pronunciation: dochira kara irasshaimashita ka
      english: Where are you from?
      responses:
        - target: イギリスから来ました。
          pronunciation: igirisu kara kimashita
          meaning: I’m from the UK.
        - target: アメリカから来ました。
          pronunciation: amerika kara kimashita
          meaning: I’m from the US.
        - target: オーストラリアから来ました。
          pronunciation: ōsutoraria kara kimashita
          meaning: I’m from Australia.
  Courtesy:
    thanks:
      target: ありがとうございます。
      pronunciation: arigatō gozaimasu
      english: Thank you.
      responses:
        - target: どういたしまして。
          pronunciation: dō itashimashite
          meaning: You’re welcome.
        - target: いえいえ。
          pronunciation: ieie
          meaning: Not at all.
    excuse-me:
      target: すみません。
      pronunciation: sumimasen
      english: Excuse me.
      responses:
        - target: はい、何でしょう？
          pronunciation: hai, nan deshō
          audioText: はい、なんでしょう？
          meaning: Yes, what is it?
        - target: 少々お待ちください。
          pronunciation: shōshō omachi kudasai
          meaning: One moment, please.
    sorry:
      target: ごめんなさい。
      pronunciation: gomennasai
      english: I’m sorry.
      responses:
        - target: 大丈夫ですよ。
          pronunciation: daijōbu desu yo
          meaning: It’s all right.
        - target: 気にしないでください。
          pronunciation: ki ni shinaide kudasai
          meaning: Don’t worry about it.
    yes-please:
      target: はい、お願いします。
      pronunciation: hai, onegai shimasu
      english: Yes, please.
      responses:
        - target: かしこまりました。
          pronunciation: kashikomarimashita
          meaning: Certainly.
        - target: すぐご用意します。
          pronunciation: sugu goyōi shimasu
          meaning: I’ll get it ready now.
    no-thanks:
      target: いいえ、結構です。
      pronunciation: iie, kekkō desu
      english: No, thank you.
      responses:
        - target: 失礼しました。
          pronunciation: shitsurei shimashita
          meaning: Sorry to have troubled you.
        - target: 必要ならお声がけください。
          pronunciation: hitsuyō nara okoegake kudasai
          meaning: Let me know if you need anything.
    big-help:
      target: おかげで助かりました。
      pronunciation: okage de tasukarimashita
      english: You’ve been a great help.
      responses:
        - target: お役に立ててよかったです。
          pronunciation: oyaku ni tatete yokatta desu
          meaning: I’m glad I could help.
        - target: 日本を楽しんでください。
          pronunciation: nihon o tanoshinde kudasai
          meaning: Enjoy Japan.
    before-meal:
      target: いただきます。
      pronunciation: itadakimasu
      english: Thank you for the food, said before eating.
      responses:
        - target: どうぞ召し上がれ。
          pronunciation: dōzo meshiagare
          meaning: Enjoy your meal.
        - target: 熱いので気をつけてください。
          pronunciation: atsui node ki o tsukete kudasai
          meaning: Careful, it’s hot.
  Understanding:
    english:
      target: 英語は話せますか？
      pronunciation: eigo wa hanasemasu ka
      english: Do you speak English?
      responses:
        - target: 少しだけなら。
          pronunciation: sukoshi dake nara
          meaning: Just a little.
        - target: 話せる者を呼んできます。
          pronunciation: hanaseru mono o yonde kimasu
          meaning: I’ll fetch someone who does.
    little-japanese:
      target: 日本語はあまり分かりません。
      pronunciation: nihongo wa amari wakarimasen
      english: I don’t understand much Japanese.
      responses:
        - target: お上手ですよ。
          pronunciation: ojōzu desu yo
          audioText: おじょうずですよ。
          meaning: You speak it well.
        - target: 簡単に言いますね。
          pronunciation: kantan ni iimasu ne
          meaning: I’ll put it simply.
    slower:
      target: もう少しゆっくりお願いします。
      pronunciation: mō sukoshi yukkuri onegai shimasu
      english: Slower, please.
      responses:
        - target: はい、ゆっくり話します。
          pronunciation: hai, yukkuri hanashimasu
          meaning: Yes, I’ll speak slowly.
        - target: これくらいでいいですか？
          pronunciation: kore kurai de ii desu ka
          meaning: Is this speed all right?
    again:
      target: もう一度言ってください。
      pronunciation: mō ichido itte kudasai
      english: Please say that again.
      responses:
        - target: はい、最初から言いますね。
          pronunciation: hai, saisho kara iimasu ne
          meaning: Yes, I’ll start from the beginning.
        - target: 書いたほうがいいですか？
          pronunciation: kaita hō ga ii desu ka
          meaning: Would it help if I wrote it?
    write:
      target: 紙に書いてください。
      pronunciation: kami ni kaite kudasai
      english: Please write it down.
      responses:
        - target: ローマ字で書きますね。
          pronunciation: rōmaji de kakimasu ne
          meaning: I’ll write it in Roman letters.
        - target: ペンはありますか？
          pronunciation: pen wa arimasu ka
          meaning: Do you have a pen?
    read:
      target: これは何と読みますか？
      pronunciation: kore wa nan to yomimasu ka
      audioText: これはなんと読みますか？
      english: How do you read this?
      responses:
        - target: 「でぐち」と読みます。
          pronunciation: deguchi to yomimasu
          meaning: It reads “deguchi”, meaning exit.
        - target: 私にも読めません。
          pronunciation: watashi ni mo yomemasen
          meaning: I can’t read it either.
    app:
      target: 翻訳アプリを使ってもいいですか？
      pronunciation: hon’yaku apuri o tsukatte mo ii desu ka
      english: May I use a translation app?
      responses:
        - target: はい、助かります。
          pronunciation: hai, tasukarimasu
          meaning: Yes, that would help.
        - target: ここに話せばいいですか？
          pronunciation: koko ni hanaseba ii desu ka
          meaning: Do I speak into this?
    understood:
      target: 分かりました。
      pronunciation: wakarimashita
      english: I understand.
      responses:
        - target: よかったです。
          pronunciation: yokatta desu
          meaning: Good.
        - target: ほかにご質問はありますか？
          pronunciation: hoka ni goshitsumon wa arimasu ka
          meaning: Any other questions?
    moment:
      target: ちょっと待ってください。
      pronunciation: chotto matte kudasai
      english: Just a moment, please.
      responses:
        - target: ごゆっくりどうぞ。
          pronunciation: goyukkuri dōzo
          meaning: Take your time.
        - target: あとでまた来ますね。
          pronunciation: ato de mata kimasu ne
          meaning: I’ll come back later.
  Getting by:
    toilet:
      target: トイレはどこですか？
      pronunciation: toire wa doko desu ka
      english: Where are the toilets?
      responses:
        - target: 奥の右側です。
          pronunciation: oku no migigawa desu
          meaning: At the back on the right.
        - target: ここにはないので、駅のを使ってください。
          pronunciation: koko ni wa nai node, eki no o tsukatte kudasai
          meaning: There are none here, so use the station’s.
    this-please:
      target: これをください。
      pronunciation: kore o kudasai
      english: This one, please.
      responses:
        - target: お一つですか？
          pronunciation: ohitotsu desu ka
          meaning: Just one?
        - target: それは見本です。新しいのを出しますね。
          pronunciation: sore wa mihon desu. atarashii no o dashimasu ne
          meaning: That’s a sample. I’ll get you a new one.
    what:
      target: これは何ですか？
      pronunciation: kore wa nan desu ka
      audioText: これはなんですか？
      english: What is this?
      responses:
        - target: 日本のお菓子です。
          pronunciation: nihon no okashi desu
          meaning: It’s a Japanese sweet.
        - target: 写真をお見せしますね。
          pronunciation: shashin o omise shimasu ne
          meaning: I’ll show you a picture.
    lost:
      target: 道に迷いました。ここは地図のどこですか？
      pronunciation: michi ni mayoimashita. koko wa chizu no doko desu ka
      english: I’m lost. Where are we on the map?
      responses:
        - target: 今はここです。
          pronunciation: ima wa koko desu
          meaning: We’re here.
        - target: 途中まで一緒に行きましょう。
          pronunciation: tochū made issho ni ikimashō
          meaning: I’ll walk part of the way with you.
    photo:
      target: 写真を撮ってもらえますか？
      pronunciation: shashin o totte moraemasu ka
      english: Could you take a photo for me?
      responses:
        - target: いいですよ。はい、チーズ。
          pronunciation: ii desu yo. hai, chīzu
          meaning: Sure. Say cheese.
        - target: 縦と横、どちらにしますか？
          pronunciation: tate to yoko, dochira ni shimasu ka
          meaning: Portrait or landscape?
    bin:
      target: ごみ箱はありますか？
      pronunciation: gomibako wa arimasu ka
      english: Is there a bin?
      responses:
        - target: こちらで捨てますよ。
          pronunciation: kochira de sutemasu yo
          meaning: I’ll throw it away for you.
        - target: ごみはお持ち帰りください。
          pronunciation: gomi wa omochikaeri kudasai
          meaning: Please take your rubbish with you.
    enter:
      target: 入ってもいいですか？
      pronunciation: haitte mo ii desu ka
      english: May I come in?
      responses:
        - target: どうぞお入りください。
          pronunciation: dōzo ohairi kudasai
          meaning: Please come in.
        - target: すみません、ここはちょっと。
          pronunciation: sumimasen, koko wa chotto
          meaning: Sorry, not in here.
    hearing:
      target: 耳が聞こえにくいです。
      pronunciation: mimi ga kikoenikui desu
      english: I’m hard of hearing.
      responses:
        - target: 筆談にしましょう。
          pronunciation: hitsudan ni shimashō
          meaning: Let’s write things down.
        - target: スマホに打ちますね。
          pronunciation: sumaho ni uchimasu ne
          meaning: I’ll type it on my phone.
