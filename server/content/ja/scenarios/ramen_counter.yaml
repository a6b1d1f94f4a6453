note: >-
  Buy a ticket from the machine by the door, often with cash only, and put it on the counter as you sit. Everyone orders a bowl, slurping is
  fine, and you need not finish the broth. Eat while it is hot, then give up your seat with a “gochisōsama”.
sections:
  The queue and ticket machine:
    ticket-first:
      isKeyPhrase: true
      target: 並ぶ前に食券を買いますか？
      pronunciation: narabu mae ni shokken o kaimasu ka
      english: Do I buy a ticket before queuing?
      responses:
        - target: はい、買ってから並んでください。
          pronunciation: hai, katte kara narande kudasai
          meaning: Yes, buy it and then queue.
        - target: お呼びしてからで大丈夫です。
          pronunciation: oyobi shite kara de daijōbu desu
          meaning: You can wait until we call you.
    which-button:
      isKeyPhrase: true
      isWidgetEligible: true
      target: 定番のラーメンはどのボタンですか？
      pronunciation: teiban no rāmen wa dono botan desu ka
      english: Which button is the standard ramen?
      responses:
        - target: 左上です。
          pronunciation: hidariue desu
          meaning: Top left.
        - target: この「特製」が全部のせです。
          pronunciation: kono tokusei ga zenbunose desu
          meaning: This “special” one has all the toppings.
    button-dead:
      target: ボタンを押しても反応しません。
      pronunciation: botan o oshite mo hannō shimasen
      english: Nothing happens when I press the button.
      responses:
        - target: 先にお金を入れてください。
          pronunciation: saki ni okane o irete kudasai
          meaning: Put your money in first.
        - target: バツ印は売り切れです。
          pronunciation: batsujirushi wa urikire desu
          audioText: バツじるしは売り切れです。
          meaning: A cross means it’s sold out.
    big-note:
      target: 券売機に一万円札が入りません。
      pronunciation: kenbaiki ni ichiman en satsu ga hairimasen
      english: The machine won’t take a ten-thousand-yen note.
      responses:
        - target: 両替しますよ。
          pronunciation: ryōgae shimasu yo
          meaning: I’ll change it for you.
        - target: 千円札しか使えないんです。
          pronunciation: sen en satsu shika tsukaenai n desu
          meaning: It only takes thousand-yen notes.
    wrong-ticket:
      target: 違う食券を買ってしまいました。
      pronunciation: chigau shokken o katte shimaimashita
      english: I’ve bought the wrong ticket.
      responses:
        - target: どれに変えますか？
          pronunciation: dore ni kaemasu ka
          meaning: What would you like instead?
          answers:
            - target: これに変えてください。
              pronunciation: kore ni kaete kudasai
              english: This one instead, please.
            - target: 返金してもらえますか？
              pronunciation: henkin shite moraemasu ka
              english: Could I have a refund?
        - target: 差額は現金でいただきます。
          pronunciation: sagaku wa genkin de itadakimasu
          meaning: You can pay the difference in cash.
    apart:
      speakerRole: staff
      target: お席、離れてもいいですか？
      pronunciation: oseki, hanarete mo ii desu ka
      english: Do you mind sitting apart?
      responses:
        - target: 別々で大丈夫です。
          pronunciation: betsubetsu de daijōbu desu
          meaning: Apart is fine.
        - target: 並びの席を待ちます。
          pronunciation: narabi no seki o machimasu
          meaning: We’ll wait for seats together.
    ticket-please:
      speakerRole: staff
      target: 食券をお預かりします。
      pronunciation: shokken o oazukari shimasu
      english: I’ll take your ticket.
      responses:
        - target: はい、お願いします。
          pronunciation: hai, onegai shimasu
          meaning: Here you are.
        - target: まだ買っていません。
          pronunciation: mada katte imasen
          meaning: I haven’t bought one yet.
  Your bowl:
    firmness:
      speakerRole: staff
      target: 麺の硬さはどうしますか？
      pronunciation: men no katasa wa dō shimasu ka
      english: How firm do you want the noodles?
      responses:
        - target: 硬めでお願いします。
          pronunciation: katame de onegai shimasu
          meaning: Firm, please.
        - target: 普通でお願いします。
          pronunciation: futsū de onegai shimasu
          meaning: Regular, please.
        - target: 柔らかめでお願いします。
          pronunciation: yawarakame de onegai shimasu
          meaning: Soft, please.
    preferences:
      speakerRole: staff
      target: 味の濃さと脂のお好みは？
      pronunciation: aji no kosa to abura no okonomi wa
      english: How strong and how oily would you like it?
      responses:
        - target: 全部普通でお願いします。
          pronunciation: zenbu futsū de onegai shimasu
          meaning: All regular, please.
        - target: 薄め、脂少なめでお願いします。
          pronunciation: usume, abura sukuname de onegai shimasu
          meaning: Lighter, with less oil, please.
    garlic:
      speakerRole: staff
      target: にんにく入れますか？
      pronunciation: ninniku iremasu ka
      english: Do you want garlic?
      responses:
        - target: 少しお願いします。
          pronunciation: sukoshi onegai shimasu
          meaning: A little, please.
        - target: なしでお願いします。
          pronunciation: nashi de onegai shimasu
          meaning: None, please.
    broth:
      isKeyPhrase: true
      target: スープは何でとっていますか？
      pronunciation: sūpu wa nani de totte imasu ka
      audioText: スープはなにでとっていますか？
      english: What’s the broth made from?
      responses:
        - target: 豚骨です。
          pronunciation: tonkotsu desu
          audioText: とんこつです。
          meaning: Pork bones.
        - target: 鶏と煮干しです。
          pronunciation: tori to niboshi desu
          audioText: とりと煮干しです。
          meaning: Chicken and dried sardines.
    light:
      isWidgetEligible: true
      target: あっさりしているのはどれですか？
      pronunciation: assari shite iru no wa dore desu ka
      english: Which one is light?
      responses:
        - target: 塩ラーメンですね。
          pronunciation: shio rāmen desu ne
          meaning: The salt ramen.
        - target: うちは全部こってりです。
          pronunciation: uchi wa zenbu kotteri desu
          meaning: All of ours are rich.
    red:
      target: この赤いスープは辛いですか？
      pronunciation: kono akai sūpu wa karai desu ka
      audioText: この赤いスープはからいですか？
      english: Is this red broth spicy?
      responses:
        - target: かなり辛いですよ。
          pronunciation: kanari karai desu yo
          audioText: かなりからいですよ。
          meaning: It’s really hot.
        - target: 辛さは控えめにできます。
          pronunciation: karasa wa hikaeme ni dekimasu
          audioText: からさは控えめにできます。
          meaning: We can make it milder.
    egg:
      target: 味玉を追加したいです。
      pronunciation: ajitama o tsuika shitai desu
      audioText: あじたまを追加したいです。
      english: I’d like to add a marinated egg.
      responses:
        - target: 現金で百五十円です。
          pronunciation: genkin de hyaku gojū en desu
          meaning: That’s 150 yen in cash.
        - target: 最初から一個入っています。
          pronunciation: saisho kara ikko haitte imasu
          meaning: It already comes with one.
    share:
      target: 一杯を子どもと分けてもいいですか？
      pronunciation: ippai o kodomo to wakete mo ii desu ka
      english: May I share a bowl with my child?
      responses:
        - target: 小さい器をお出しします。
          pronunciation: chiisai utsuwa o odashi shimasu
          meaning: I’ll give you a small bowl.
        - target: 小学生からは一人一杯でお願いします。
          pronunciation: shōgakusei kara wa hitori ippai de onegai shimasu
          audioText: 小学生からはひとり一杯でお願いします。
          meaning: From school age it’s one bowl each.
    no-pork:
      dietaryRestriction: halal
      target: 豚もお酒も使わない、ハラールのラーメンはありますか？
      pronunciation: buta mo osake mo tsukawanai, harāru no rāmen wa arimasu ka
      english: Do you have a halal ramen, with no pork or alcohol?
      responses:
        - target: この鶏ラーメンはハラール認証です。
          pronunciation: kono tori rāmen wa harāru ninshō desu
          audioText: このとりラーメンはハラール認証です。
          meaning: This chicken ramen is certified halal.
          suitability: unknown
        - target: 全部に豚を使っています。
          pronunciation: zenbu ni buta o tsukatte imasu
          meaning: They all contain pork.
          suitability: unsuitable
        - target: たれの材料までは分かりません。
          pronunciation: tare no zairyō made wa wakarimasen
          meaning: I don’t know what’s in the seasoning.
          suitability: unknown
  Eating and leaving:
    apron:
      target: 紙エプロンはありますか？
      pronunciation: kami epuron wa arimasu ka
      english: Do you have a paper bib?
      responses:
        - target: 後ろの棚からどうぞ。
          pronunciation: ushiro no tana kara dōzo
          meaning: Take one from the shelf behind you.
        - target: すみません、置いてないんです。
          pronunciation: sumimasen, oite nai n desu
          meaning: Sorry, we don’t have any.
    kaedama:
      isKeyPhrase: true
      isWidgetEligible: true
      target: 替え玉をお願いします。
      pronunciation: kaedama o onegai shimasu
      english: Another helping of noodles, please.
      responses:
        - target: はい、硬さは？
          pronunciation: hai, katasa wa
          meaning: Right, how firm?
          answers:
            - target: 硬めでお願いします。
              pronunciation: katame de onegai shimasu
              english: Firm, please.
            - target: 普通でお願いします。
              pronunciation: futsū de onegai shimasu
              english: Regular, please.
        - target: うちは替え玉をやっていません。
          pronunciation: uchi wa kaedama o yatte imasen
          meaning: We don’t do noodle refills.
    soup-wari:
      target: スープ割りをください。
      pronunciation: sūpuwari o kudasai
      english: Some stock to thin my dipping broth, please.
      responses:
        - target: 器を上にお願いします。
          pronunciation: utsuwa o ue ni onegai shimasu
          meaning: Put your bowl up here.
        - target: そのポットに入っています。
          pronunciation: sono potto ni haitte imasu
          meaning: It’s in that flask.
    condiment:
      target: この調味料は何ですか？
      pronunciation: kono chōmiryō wa nan desu ka
      audioText: この調味料はなんですか？
      english: What’s this condiment?
      responses:
        - target: からし高菜です。辛いですよ。
          pronunciation: karashi takana desu. karai desu yo
          audioText: からしたかなです。からいですよ。
          meaning: Pickled mustard greens. They’re hot.
        - target: お酢です。途中で入れてみてください。
          pronunciation: osu desu. tochū de irete mite kudasai
          meaning: Vinegar. Try adding it halfway through.
    bowl:
      target: 丼はカウンターに上げたほうがいいですか？
      pronunciation: donburi wa kauntā ni ageta hō ga ii desu ka
      audioText: ドンブリはカウンターに上げたほうがいいですか？
      english: Should I put my bowl up on the counter?
      responses:
        - target: はい、助かります。
          pronunciation: hai, tasukarimasu
          meaning: Yes, that’s a help.
        - target: そのままでいいですよ。
          pronunciation: sono mama de ii desu yo
          meaning: Just leave it there.
