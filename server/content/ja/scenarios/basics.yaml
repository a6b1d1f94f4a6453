note: >-
  “Sumimasen” is the most useful word you have: it gets attention, apologises and says thank you. A slight bow goes with any greeting.
  People rarely say a flat no, so take “chotto” with a pause, or crossed hands, as a refusal.
sections:
  Greetings:
    hello:
      intent: say_hello
      target: こんにちは。
      pronunciation: konnichiwa
      english: Hello.
      responses:
        - target: こんにちは。いい天気ですね。
          pronunciation: konnichiwa. ii tenki desu ne
          meaning: Hello. Lovely weather, isn’t it?
          answers:
            - target: 本当にそうですね。
              pronunciation: hontō ni sō desu ne
              english: It really is.
            - target: はい、気持ちがいいですね。
              pronunciation: hai, kimochi ga ii desu ne
              english: Yes, it feels lovely.
        - target: いらっしゃいませ。
          pronunciation: irasshaimase
          meaning: Welcome.
    good-morning:
      intent: say_good_morning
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
          answers:
            - target: はい、よく眠れました。
              pronunciation: hai, yoku nemuremashita
              english: Yes, I slept well.
            - target: あまり眠れませんでした。
              pronunciation: amari nemuremasen deshita
              english: I didn’t sleep much.
    good-evening:
      intent: say_good_evening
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
      intent: say_good_night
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
      intent: say_goodbye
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
          answers:
            - target: '{first_name}と申します。'
              pronunciation: '{first_name} to mōshimasu'
              english: My name is {first_name}.
              slots: {first_name: first_name}
            - target: '{first_name}と呼んでください。'
              pronunciation: '{first_name} to yonde kudasai'
              english: Please call me {first_name}.
              slots: {first_name: first_name}
    where-from:
      speakerRole: staff
      target: どちらからいらっしゃいましたか？
      pronunciation: dochira kara irasshaimashita ka
      english: Where are you from?
      responses:
        - target: '{country}から来ました。'
          pronunciation: '{country} kara kimashita'
          meaning: I’m from {country}.
          slots: {country: country}
        - target: アメリカから来ました。
          pronunciation: amerika kara kimashita
          meaning: I’m from the US.
        - target: オーストラリアから来ました。
          pronunciation: ōsutoraria kara kimashita
          meaning: I’m from Australia.
    sayonara:
      target: さようなら。
      pronunciation: sayōnara
      english: Goodbye, for a longer parting.
      responses:
        - target: さようなら。お元気で。
          pronunciation: sayōnara. ogenki de
          meaning: Goodbye. Take care.
        - target: また来てくださいね。
          pronunciation: mata kite kudasai ne
          meaning: Do come again.
    see-you:
      target: じゃあ、またね。
      pronunciation: jā, mata ne
      english: See you, said to a friend.
      responses:
        - target: またね。
          pronunciation: mata ne
          meaning: See you.
        - target: 気をつけてね。
          pronunciation: ki o tsukete ne
          meaning: Take care.
    going-out:
      target: 行ってきます。
      pronunciation: itte kimasu
      audioText: いってきます。
      english: I’m off, said to your host when going out.
      responses:
        - target: 行ってらっしゃい。
          pronunciation: itterasshai
          audioText: いってらっしゃい。
          meaning: See you when you’re back.
        - target: お気をつけて。
          pronunciation: oki o tsukete
          meaning: Take care.
    back-home:
      target: ただいま。
      pronunciation: tadaima
      english: I’m back, said to your host on returning.
      responses:
        - target: お帰りなさい。
          pronunciation: okaerinasai
          meaning: Welcome back.
        - target: お疲れさまでした。
          pronunciation: otsukaresama deshita
          meaning: You’ve had a long day.
    entering-home:
      target: お邪魔します。
      pronunciation: ojama shimasu
      english: Thank you for having me, said on entering a home.
      responses:
        - target: どうぞ、お上がりください。
          pronunciation: dōzo, oagari kudasai
          meaning: Please come in.
        - target: 靴はここで脱いでください。
          pronunciation: kutsu wa koko de nuide kudasai
          meaning: Please take your shoes off here.
  Courtesy:
    thanks:
      intent: say_thank_you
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
      intent: say_excuse_me
      target: すみません。
      pronunciation: sumimasen
      english: Excuse me.
      responses:
        - target: はい、何でしょう？
          pronunciation: hai, nan deshō
          audioText: はい、なんでしょう？
          meaning: Yes, what is it?
          answers:
            - target: ちょっとお聞きしたいのですが。
              pronunciation: chotto okiki shitai no desu ga
              english: I’d like to ask you something.
            - target: これを見てください。
              pronunciation: kore o mite kudasai
              english: Please look at this.
        - target: 少々お待ちください。
          pronunciation: shōshō omachi kudasai
          meaning: One moment, please.
    sorry:
      intent: say_sorry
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
      intent: say_yes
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
      intent: say_no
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
    say-please:
      intent: say_please
      target: お願いします。
      pronunciation: onegai shimasu
      english: Please.
      responses:
        - target: 承知しました。
          pronunciation: shōchi shimashita
          meaning: Certainly.
        - target: 少々お待ちください。
          pronunciation: shōshō omachi kudasai
          meaning: One moment, please.
    say-welcome:
      intent: say_welcome
      target: どういたしまして。
      pronunciation: dō itashimashite
      english: You’re welcome.
      responses:
        - target: 本当に助かりました。
          pronunciation: hontō ni tasukarimashita
          meaning: That was a real help.
        - target: ご親切にどうも。
          pronunciation: goshinsetsu ni dōmo
          meaning: That was kind of you.
    say-ok:
      intent: say_ok
      target: それで大丈夫です。
      pronunciation: sore de daijōbu desu
      english: That’s fine.
      responses:
        - target: ありがとうございます。
          pronunciation: arigatō gozaimasu
          meaning: Thank you.
        - target: では、そうしますね。
          pronunciation: de wa, sō shimasu ne
          meaning: That’s what I’ll do, then.
    ask-get-past:
      intent: ask_get_past
      target: すみません、通してください。
      pronunciation: sumimasen, tōshite kudasai
      english: Excuse me, may I get past?
      responses:
        - target: あ、どうぞ。
          pronunciation: a, dōzo
          meaning: Oh, go ahead.
        - target: この先は通れませんよ。
          pronunciation: kono saki wa tōremasen yo
          meaning: You can’t get through this way.
  Understanding:
    english:
      intent: ask_speak_english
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
      intent: state_limited_language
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
      intent: ask_speak_slowly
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
          answers:
            - target: はい、よく分かります。
              pronunciation: hai, yoku wakarimasu
              english: Yes, I understand well.
            - target: もっとゆっくりお願いします。
              pronunciation: motto yukkuri onegai shimasu
              english: Slower still, please.
    again:
      intent: ask_repeat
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
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: ローマ字でお願いします。
              pronunciation: rōmaji de onegai shimasu
              english: In Roman letters, please.
    write:
      intent: ask_write_down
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
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: スマホに入力してください。
              pronunciation: sumaho ni nyūryoku shite kudasai
              english: Please type it on my phone.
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
          answers:
            - target: はい、ここに話してください。
              pronunciation: hai, koko ni hanashite kudasai
              english: Yes, speak into this.
            - target: 文字で入力してください。
              pronunciation: moji de nyūryoku shite kudasai
              english: Please type it.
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
          answers:
            - target: もう大丈夫です。
              pronunciation: mō daijōbu desu
              english: That’s everything.
            - target: もう一つあります。
              pronunciation: mō hitotsu arimasu
              english: I have one more.
    say-not-understand:
      intent: say_not_understand
      target: すみません、意味が分かりません。
      pronunciation: sumimasen, imi ga wakarimasen
      english: Sorry, I don’t understand.
      responses:
        - target: 翻訳アプリを使いますね。
          pronunciation: hon’yaku apuri o tsukaimasu ne
          meaning: I’ll use a translation app.
        - target: もう一度、ゆっくり言いますね。
          pronunciation: mō ichido, yukkuri iimasu ne
          audioText: もういちど、ゆっくり言いますね。
          meaning: I’ll say it again slowly.
    say-not-know:
      intent: say_not_know
      target: すみません、私には分かりません。
      pronunciation: sumimasen, watashi ni wa wakarimasen
      english: Sorry, I don’t know.
      responses:
        - target: 大丈夫ですよ。
          pronunciation: daijōbu desu yo
          meaning: That’s all right.
        - target: では、ほかの人に聞いてみます。
          pronunciation: de wa, hoka no hito ni kiite mimasu
          meaning: I’ll ask someone else, then.
    ask-meaning:
      intent: ask_meaning
      target: これはどういう意味ですか？
      pronunciation: kore wa dō iu imi desu ka
      english: What does this mean?
      responses:
        - target: 英語で調べてみますね。
          pronunciation: eigo de shirabete mimasu ne
          meaning: I’ll look it up in English.
        - target: 説明するのが難しいですね。
          pronunciation: setsumei suru no ga muzukashii desu ne
          meaning: It’s hard to explain.
    ask-speak-louder:
      intent: ask_speak_louder
      target: もう少し大きな声で話していただけますか？
      pronunciation: mō sukoshi ōkina koe de hanashite itadakemasu ka
      english: Could you speak louder, please?
      responses:
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
        - target: 紙に書きますね。
          pronunciation: kami ni kakimasu ne
          meaning: I’ll write it down.
  Getting by:
    toilet:
      intent: ask_toilet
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
          answers:
            - target: はい、一つです。
              pronunciation: hai, hitotsu desu
              english: Yes, one.
            - target: '{count}お願いします。'
              pronunciation: '{count} onegai shimasu'
              english: '{count}, please.'
              slots: {count: count}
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
          answers:
            - target: 縦でお願いします。
              pronunciation: tate de onegai shimasu
              english: Portrait, please.
            - target: 横でお願いします。
              pronunciation: yoko de onegai shimasu
              english: Landscape, please.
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
    ask-help:
      intent: ask_help
      target: 手伝っていただけますか？
      pronunciation: tetsudatte itadakemasu ka
      english: Could you help me?
      responses:
        - target: はい、どうしましたか？
          pronunciation: hai, dō shimashita ka
          meaning: Yes, what’s the matter?
          answers:
            - target: これを見てください。
              pronunciation: kore o mite kudasai
              english: Please look at this.
            - target: 道に迷いました。
              pronunciation: michi ni mayoimashita
              english: I’m lost.
        - target: すみません、急いでいまして。
          pronunciation: sumimasen, isoide imashite
          meaning: Sorry, I’m in a hurry.
    ask-water-drinkable:
      intent: ask_water_drinkable
      target: 水道の水は飲めますか？
      pronunciation: suidō no mizu wa nomemasu ka
      english: Is the tap water safe to drink?
      responses:
        - target: はい、そのまま飲めます。
          pronunciation: hai, sono mama nomemasu
          meaning: Yes, you can drink it as it is.
        - target: ここの水は飲めません。
          pronunciation: koko no mizu wa nomemasen
          meaning: The water here isn’t for drinking.
    ask-item-available:
      intent: ask_item_available
      target: これはありますか？
      pronunciation: kore wa arimasu ka
      english: Do you have this?
      responses:
        - target: はい、こちらです。
          pronunciation: hai, kochira desu
          meaning: Yes, this way.
        - target: すみません、ここにはありません。
          pronunciation: sumimasen, koko ni wa arimasen
          meaning: Sorry, we don’t have that here.
    ask-booking-needed:
      intent: ask_booking_needed
      target: 予約は必要ですか？
      pronunciation: yoyaku wa hitsuyō desu ka
      english: Do I need to book?
      responses:
        - target: はい、予約制です。
          pronunciation: hai, yoyakusei desu
          meaning: Yes, it’s by booking only.
        - target: 予約なしで大丈夫です。
          pronunciation: yoyaku nashi de daijōbu desu
          meaning: You don’t need to book.
    ask-toilet-key:
      intent: ask_toilet_key
      target: トイレに鍵や暗証番号は必要ですか？
      pronunciation: toire ni kagi ya anshō bangō wa hitsuyō desu ka
      english: Do I need a key or a code for the toilet?
      responses:
        - target: いいえ、そのままどうぞ。
          pronunciation: iie, sono mama dōzo
          meaning: No, just go in.
        - target: この鍵をお使いください。
          pronunciation: kono kagi o otsukai kudasai
          meaning: Please use this key.
  Paying:
    ask-price:
      intent: ask_price
      target: これはおいくらですか？
      pronunciation: kore wa oikura desu ka
      english: How much is this?
      responses:
        - target: 税込みで千百円です。
          pronunciation: zeikomi de senhyaku en desu
          audioText: 税込みでせんひゃくえんです。
          meaning: It’s 1,100 yen with tax.
        - target: 値段を確認してきます。
          pronunciation: nedan o kakunin shite kimasu
          meaning: I’ll go and check the price.
    ask-pay-by-card:
      intent: ask_pay_by_card
      target: カードで払えますか？
      pronunciation: kādo de haraemasu ka
      english: Can I pay by card?
      responses:
        - target: はい、お使いいただけます。
          pronunciation: hai, otsukai itadakemasu
          meaning: Yes, you can.
        - target: すみません、現金のみです。
          pronunciation: sumimasen, genkin nomi desu
          meaning: Sorry, it’s cash only.
    ask-pay-cash:
      intent: ask_pay_cash
      target: 現金で払えますか？
      pronunciation: genkin de haraemasu ka
      english: Can I pay in cash?
      responses:
        - target: はい、トレーに置いてください。
          pronunciation: hai, torē ni oite kudasai
          meaning: Yes, put it in the tray.
        - target: 当店はキャッシュレスのみです。
          pronunciation: tōten wa kyasshuresu nomi desu
          meaning: We’re cashless only.
    ask-receipt:
      intent: ask_receipt
      target: レシートをお願いします。
      pronunciation: reshīto o onegai shimasu
      english: A receipt, please.
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Here you are.
        - target: 宛名入りの領収書も必要ですか？
          pronunciation: atena iri no ryōshūsho mo hitsuyō desu ka
          audioText: 宛名いりの領収書も必要ですか？
          meaning: Do you need a formal one with your name too?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
    ask-pay-later:
      intent: ask_pay_later
      isWidgetEligible: false
      target: 今、手持ちがありません。あとで払ってもいいですか？
      pronunciation: ima, temochi ga arimasen. ato de haratte mo ii desu ka
      english: I have no money on me. Can I pay later?
      responses:
        - target: お名前と連絡先を書いてください。
          pronunciation: onamae to renrakusaki o kaite kudasai
          meaning: Please write down your name and contact details.
        - target: 申し訳ありませんが、できかねます。
          pronunciation: mōshiwake arimasen ga, dekikanemasu
          meaning: I’m afraid we can’t do that.
    ask-disabled-discount:
      intent: ask_disabled_discount
      isWidgetEligible: false
      target: 障害者割引はありますか？
      pronunciation: shōgaisha waribiki wa arimasu ka
      english: Is there a discount for disabled people?
      responses:
        - target: はい、証明書を見せてください。
          pronunciation: hai, shōmeisho o misete kudasai
          meaning: Yes, please show me your proof.
        - target: 日本の障害者手帳が必要です。
          pronunciation: nihon no shōgaisha techō ga hitsuyō desu
          meaning: You need a Japanese disability certificate.
    ask-pay-other-currency:
      intent: ask_pay_other_currency
      target: 外国のお金で払えますか？
      pronunciation: gaikoku no okane de haraemasu ka
      english: Can I pay in another currency?
      responses:
        - target: すみません、日本円のみです。
          pronunciation: sumimasen, nihon’en nomi desu
          meaning: Sorry, only yen.
        - target: 外貨は使えませんが、カードは使えます。
          pronunciation: gaika wa tsukaemasen ga, kādo wa tsukaemasu
          meaning: We don’t take foreign money, but we take cards.
  Access and babies:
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
    state-hard-of-hearing:
      intent: state_hard_of_hearing
      target: 耳が不自由なので、書いていただけますか？
      pronunciation: mimi ga fujiyū na node, kaite itadakemasu ka
      english: I’m deaf or hard of hearing. Could you write it down?
      responses:
        - target: はい、紙に書きますね。
          pronunciation: hai, kami ni kakimasu ne
          meaning: Yes, I’ll write it on paper.
        - target: スマホの画面でお見せします。
          pronunciation: sumaho no gamen de omise shimasu
          meaning: I’ll show you on my phone.
    state-visual-impairment:
      intent: state_visual_impairment
      target: 目が不自由なので、これを読んでいただけますか？
      pronunciation: me ga fujiyū na node, kore o yonde itadakemasu ka
      english: I can’t see well. Could you read this to me?
      responses:
        - target: はい、上から読みますね。
          pronunciation: hai, ue kara yomimasu ne
          meaning: Yes, I’ll read from the top.
        - target: 英語ができる者を呼びます。
          pronunciation: eigo ga dekiru mono o yobimasu
          meaning: I’ll call someone who speaks English.
    state-wheelchair-user:
      intent: state_wheelchair_user
      target: 車椅子を使っています。
      pronunciation: kurumaisu o tsukatte imasu
      audioText: くるまいすを使っています。
      english: I use a wheelchair.
      responses:
        - target: お手伝いしましょうか？
          pronunciation: otetsudai shimashō ka
          meaning: Shall I give you a hand?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
        - target: 段差のない道をご案内します。
          pronunciation: dansa no nai michi o goannai shimasu
          meaning: I’ll show you the step-free way.
    ask-ramp:
      intent: ask_ramp
      target: スロープか、段差のない入口はありますか？
      pronunciation: surōpu ka, dansa no nai iriguchi wa arimasu ka
      audioText: スロープか、段差のないいりぐちはありますか？
      english: Is there a ramp or a step-free entrance?
      responses:
        - target: 建物の横にございます。
          pronunciation: tatemono no yoko ni gozaimasu
          meaning: It’s at the side of the building.
        - target: 申し訳ありません、階段だけです。
          pronunciation: mōshiwake arimasen, kaidan dake desu
          meaning: I’m sorry, there are only stairs.
    ask-accessible-toilet:
      intent: ask_accessible_toilet
      target: 車椅子で使えるトイレはありますか？
      pronunciation: kurumaisu de tsukaeru toire wa arimasu ka
      audioText: くるまいすで使えるトイレはありますか？
      english: Is there an accessible toilet?
      responses:
        - target: 一階に多目的トイレがあります。
          pronunciation: ikkai ni tamokuteki toire ga arimasu
          audioText: いっかいに多目的トイレがあります。
          meaning: There’s one on the ground floor.
        - target: ここにはないですが、駅にあります。
          pronunciation: koko ni wa nai desu ga, eki ni arimasu
          meaning: Not here, but the station has one.
    state-assistance-dog:
      intent: state_assistance_dog
      target: この犬は私の補助犬です。
      pronunciation: kono inu wa watashi no hojoken desu
      audioText: この犬は私のほじょけんです。
      english: This is my assistance dog.
      responses:
        - target: どうぞ、ご一緒にお入りください。
          pronunciation: dōzo, goissho ni ohairi kudasai
          audioText: どうぞ、ご一緒におハイリください。
          meaning: Please come in together.
        - target: 証明書はお持ちですか？
          pronunciation: shōmeisho wa omochi desu ka
          meaning: Do you have its certificate?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 今は持っていません。
              pronunciation: ima wa motte imasen
              english: I don’t have it with me.
    ask-baby-changing:
      intent: ask_baby_changing
      target: おむつはどこで替えられますか？
      pronunciation: omutsu wa doko de kaeraremasu ka
      english: Where can I change my baby?
      responses:
        - target: トイレに交換台があります。
          pronunciation: toire ni kōkandai ga arimasu
          meaning: There’s a changing table in the toilets.
        - target: すみません、ここにはありません。
          pronunciation: sumimasen, koko ni wa arimasen
          meaning: Sorry, there’s nowhere here.
    ask-breastfeeding-place:
      intent: ask_breastfeeding_place
      target: 授乳できる場所はありますか？
      pronunciation: junyū dekiru basho wa arimasu ka
      english: Is there somewhere I can breastfeed?
      responses:
        - target: 上の階に授乳室があります。
          pronunciation: ue no kai ni junyūshitsu ga arimasu
          meaning: There’s a feeding room upstairs.
        - target: 専用の部屋はありませんが、奥の席をどうぞ。
          pronunciation: sen’yō no heya wa arimasen ga, oku no seki o dōzo
          meaning: There’s no special room, but take a seat at the back.
    decline-assistance:
      intent: decline_assistance
      target: 自分でできます。ありがとうございます。
      pronunciation: jibun de dekimasu. arigatō gozaimasu
      english: I can manage, thank you.
      responses:
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
        - target: 何かあれば声をかけてください。
          pronunciation: nanika areba koe o kakete kudasai
          audioText: なにかあれば声をかけてください。
          meaning: Just ask if you need anything.
    state-stairs-limitation:
      intent: state_stairs_limitation
      target: 階段の上り下りができません。
      pronunciation: kaidan no noboriori ga dekimasen
      audioText: 階段ののぼりおりができません。
      english: I can’t manage stairs.
      responses:
        - target: エレベーターにご案内します。
          pronunciation: erebētā ni goannai shimasu
          meaning: I’ll show you to the lift.
        - target: すみません、階段しかありません。
          pronunciation: sumimasen, kaidan shika arimasen
          meaning: Sorry, there are only stairs.
    ask-speak-to-me:
      intent: ask_speak_to_me
      target: 私に直接話してください。
      pronunciation: watashi ni chokusetsu hanashite kudasai
      english: Please speak to me directly.
      responses:
        - target: 失礼しました。
          pronunciation: shitsurei shimashita
          meaning: I’m sorry.
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
  Favours:
    ask-permission:
      intent: ask_permission
      target: よろしいですか？
      pronunciation: yoroshii desu ka
      english: May I?
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Yes, go ahead.
        - target: すみません、ご遠慮ください。
          pronunciation: sumimasen, goenryo kudasai
          meaning: Sorry, please don’t.
    ask-show-how:
      intent: ask_show_how
      target: やり方を見せていただけますか？
      pronunciation: yarikata o misete itadakemasu ka
      audioText: やりかたを見せていただけますか？
      english: Could you show me how to do it?
      responses:
        - target: こうやります。
          pronunciation: kō yarimasu
          meaning: You do it like this.
        - target: すみません、分かりません。
          pronunciation: sumimasen, wakarimasen
          meaning: Sorry, I don’t know.
    ask-call-for-me:
      intent: ask_call_for_me
      target: 代わりに電話していただけますか？
      pronunciation: kawari ni denwa shite itadakemasu ka
      english: Could you phone them for me?
      responses:
        - target: いいですよ。番号を見せてください。
          pronunciation: ii desu yo. bangō o misete kudasai
          meaning: Of course. Show me the number.
        - target: すみません、今は手が離せません。
          pronunciation: sumimasen, ima wa te ga hanasemasen
          meaning: Sorry, I’m tied up right now.
    ask-type-in-phone:
      intent: ask_type_in_phone
      target: 私のスマホに入力していただけますか？
      pronunciation: watashi no sumaho ni nyūryoku shite itadakemasu ka
      english: Could you type it into my phone?
      responses:
        - target: いいですよ。
          pronunciation: ii desu yo
          meaning: Of course.
        - target: 日本語のキーボードにしてください。
          pronunciation: nihongo no kībōdo ni shite kudasai
          meaning: Please switch to a Japanese keyboard.
    ask-watch-belongings:
      intent: ask_watch_belongings
      target: 少しの間、荷物を見ていてもらえますか？
      pronunciation: sukoshi no aida, nimotsu o mite ite moraemasu ka
      audioText: 少しのあいだ、荷物を見ていてもらえますか？
      english: Could you watch my things for a moment?
      responses:
        - target: いいですよ。
          pronunciation: ii desu yo
          meaning: Of course.
        - target: すみません、もう出るところです。
          pronunciation: sumimasen, mō deru tokoro desu
          meaning: Sorry, I’m just leaving.
    ask-help-carrying:
      intent: ask_help_carrying
      target: これを運ぶのを手伝っていただけますか？
      pronunciation: kore o hakobu no o tetsudatte itadakemasu ka
      english: Could you help me carry this?
      responses:
        - target: いいですよ。
          pronunciation: ii desu yo
          meaning: Of course.
        - target: 係の人を呼んできます。
          pronunciation: kakari no hito o yonde kimasu
          meaning: I’ll fetch a member of staff.
  Waiting:
    ask-wait-here:
      intent: ask_wait_here
      target: ここで待っていてもいいですか？
      pronunciation: koko de matte ite mo ii desu ka
      english: Can I wait here?
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Yes, go ahead.
        - target: あちらでお待ちください。
          pronunciation: achira de omachi kudasai
          meaning: Please wait over there.
    state-waiting-for-someone:
      intent: state_waiting_for_someone
      target: 人を待っています。
      pronunciation: hito o matte imasu
      english: I’m waiting for someone.
      responses:
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
        - target: お揃いになったら、お知らせください。
          pronunciation: osoroi ni nattara, oshirase kudasai
          meaning: Let us know when you’re all here.
    state-returning-shortly:
      intent: state_returning_shortly
      target: すぐ戻ります。
      pronunciation: sugu modorimasu
      english: I’ll be right back.
      responses:
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
        - target: 荷物はお持ちください。
          pronunciation: nimotsu wa omochi kudasai
          meaning: Please take your things with you.
    state-in-hurry:
      intent: state_in_hurry
      target: すみません、急いでいます。
      pronunciation: sumimasen, isoide imasu
      english: Sorry, I’m in a hurry.
      responses:
        - target: お先にどうぞ。
          pronunciation: osaki ni dōzo
          meaning: Go ahead of me.
        - target: あと少しだけお待ちください。
          pronunciation: ato sukoshi dake omachi kudasai
          meaning: Just a little longer, please.
    ask-more-time:
      intent: ask_more_time
      target: もう少し時間をください。
      pronunciation: mō sukoshi jikan o kudasai
      english: I need a little more time.
      responses:
        - target: ごゆっくりどうぞ。
          pronunciation: goyukkuri dōzo
          meaning: Take your time.
        - target: すみません、あまり時間がありません。
          pronunciation: sumimasen, amari jikan ga arimasen
          meaning: Sorry, there isn’t much time.
    moment:
      intent: ask_moment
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
    need-to-sit-down:
      intent: need_to_sit_down
      target: 少し座らせてください。
      pronunciation: sukoshi suwarasete kudasai
      english: I need to sit down for a moment.
      responses:
        - target: こちらにおかけください。
          pronunciation: kochira ni okake kudasai
          meaning: Please sit here.
        - target: 今、椅子をお持ちします。
          pronunciation: ima, isu o omochi shimasu
          meaning: I’ll bring you a chair.
  Problems:
    report-not-working:
      intent: report_not_working
      target: これが動きません。
      pronunciation: kore ga ugokimasen
      english: This isn’t working.
      responses:
        - target: ちょっと見てみます。
          pronunciation: chotto mite mimasu
          meaning: I’ll take a look.
        - target: すみません、故障中です。
          pronunciation: sumimasen, koshōchū desu
          meaning: Sorry, it’s out of order.
    claim-belonging:
      intent: claim_belonging
      target: すみません、それは私のです。
      pronunciation: sumimasen, sore wa watashi no desu
      english: Excuse me, that’s mine.
      responses:
        - target: すみません、間違えました。
          pronunciation: sumimasen, machigaemashita
          meaning: Sorry, my mistake.
        - target: いえ、私のだと思います。
          pronunciation: ie, watashi no da to omoimasu
          meaning: No, I think it’s mine.
    ask-manager:
      intent: ask_manager
      target: 責任者の方とお話しできますか？
      pronunciation: sekininsha no kata to ohanashi dekimasu ka
      audioText: 責任者のかたとお話しできますか？
      english: Could I speak to the manager?
      responses:
        - target: ただいま呼んでまいります。
          pronunciation: tadaima yonde mairimasu
          meaning: I’ll fetch them now.
        - target: あいにく、不在にしております。
          pronunciation: ainiku, fuzai ni shite orimasu
          meaning: I’m afraid they’re out.
    apologise-for-rule-breach:
      intent: apologise_for_rule_breach
      target: すみません、知りませんでした。
      pronunciation: sumimasen, shirimasen deshita
      english: Sorry, I didn’t know.
      responses:
        - target: 大丈夫ですよ。
          pronunciation: daijōbu desu yo
          meaning: That’s all right.
        - target: 次から気をつけてください。
          pronunciation: tsugi kara ki o tsukete kudasai
          meaning: Please be careful next time.
    report-accidental-damage:
      intent: report_accidental_damage
      target: すみません、うっかり壊してしまいました。
      pronunciation: sumimasen, ukkari kowashite shimaimashita
      english: I’m sorry, I broke this by accident.
      responses:
        - target: お気になさらないでください。
          pronunciation: oki ni nasaranaide kudasai
          meaning: Please don’t worry about it.
        - target: 恐れ入りますが、弁償をお願いします。
          pronunciation: osoreirimasu ga, benshō o onegai shimasu
          meaning: I’m afraid you’ll have to pay for it.
    refuse-photograph:
      intent: refuse_photograph
      target: 私の写真は撮らないでください。
      pronunciation: watashi no shashin wa toranaide kudasai
      english: Please don’t photograph me.
      responses:
        - target: 失礼しました。
          pronunciation: shitsurei shimashita
          meaning: I’m sorry.
        - target: すみません、今消します。
          pronunciation: sumimasen, ima keshimasu
          meaning: Sorry, I’ll delete it now.
