note: >-
  Dial 119 for an ambulance or fire and 110 for the police; both are free, and many control rooms can add an interpreter. For anything less urgent, go to a kōban, the neighbourhood police box. In an earthquake protect your head, and on the coast make for high ground as soon as the shaking stops.
sections:
  Getting help:
    help:
      target: 助けてください！
      pronunciation: tasukete kudasai
      english: Help!
      responses:
        - target: どうしましたか？
          pronunciation: dō shimashita ka
          meaning: What’s happened?
        - target: 今、人を呼びます。
          pronunciation: ima, hito o yobimasu
          meaning: I’ll get someone.
    ambulance:
      target: 救急車を呼んでください！
      pronunciation: kyūkyūsha o yonde kudasai
      english: Call an ambulance!
      responses:
        - target: 今、百十九番にかけます。
          pronunciation: ima, hyakujūkyūban ni kakemasu
          audioText: 今、ひゃくじゅうきゅうばんにかけます。
          meaning: I’m calling 119 now.
        - target: もうこちらに向かっています。
          pronunciation: mō kochira ni mukatte imasu
          meaning: It’s already on its way.
    police:
      target: 警察を呼んでください！
      pronunciation: keisatsu o yonde kudasai
      english: Call the police!
      responses:
        - target: 百十番します。
          pronunciation: hyakutōban shimasu
          audioText: ひゃくとおばんします。
          meaning: I’ll call 110.
        - target: 安全な所にいてください。
          pronunciation: anzen na tokoro ni ite kudasai
          meaning: Stay somewhere safe.
    fire:
      target: 火事です！
      pronunciation: kaji desu
      english: Fire!
      responses:
        - target: どこが燃えていますか？
          pronunciation: doko ga moete imasu ka
          meaning: Where is it?
        - target: 階段で外へ逃げてください。
          pronunciation: kaidan de soto e nigete kudasai
          meaning: Get outside by the stairs.
    fire-or-medical:
      speakerRole: staff
      target: 火事ですか、救急ですか？
      pronunciation: kaji desu ka, kyūkyū desu ka
      english: Is it a fire or a medical emergency?
      responses:
        - target: 救急です。
          pronunciation: kyūkyū desu
          meaning: A medical emergency.
        - target: 火事です。
          pronunciation: kaji desu
          meaning: A fire.
    location:
      speakerRole: staff
      target: 場所はどこですか？
      pronunciation: basho wa doko desu ka
      english: Where are you?
      responses:
        - target: 近くの人に代わります。
          pronunciation: chikaku no hito ni kawarimasu
          meaning: I’ll pass you to someone nearby.
        - target: 分かりません。携帯の位置を調べてください。
          pronunciation: wakarimasen. keitai no ichi o shirabete kudasai
          meaning: I don’t know. Please trace my phone.
    interpreter:
      target: 英語の通訳をお願いします。
      pronunciation: eigo no tsūyaku o onegai shimasu
      english: I need an English interpreter.
      responses:
        - target: 切らずにお待ちください。
          pronunciation: kirazu ni omachi kudasai
          meaning: Stay on the line.
        - target: 電話の通訳につなぎます。
          pronunciation: denwa no tsūyaku ni tsunagimasu
          meaning: I’ll connect a phone interpreter.
  Medical:
    collapsed:
      target: 人が倒れて、息をしていません。
      pronunciation: hito ga taorete, iki o shite imasen
      english: Someone has collapsed and isn’t breathing.
      responses:
        - target: 胸の真ん中を強く、速く押し続けてください。
          pronunciation: mune no mannaka o tsuyoku, hayaku oshitsuzukete kudasai
          meaning: Keep pushing hard and fast on the centre of the chest.
        - target: すぐ救急車を呼びます。
          pronunciation: sugu kyūkyūsha o yobimasu
          meaning: I’m calling an ambulance now.
    aed:
      target: AEDを持ってきてください！
      pronunciation: ēīdī o motte kite kudasai
      english: Bring a defibrillator!
      responses:
        - target: すぐ取ってきます。
          pronunciation: sugu totte kimasu
          meaning: I’ll get it now.
        - target: ここにはないので、駅へ取りに行きます。
          pronunciation: koko ni wa nai node, eki e tori ni ikimasu
          meaning: There’s none here, so I’ll fetch the station’s.
    chest:
      target: 胸が痛くて、息が苦しいです。
      pronunciation: mune ga itakute, iki ga kurushii desu
      english: I have chest pain and can’t breathe properly.
      responses:
        - target: 動かないでください。救急車を呼びます。
          pronunciation: ugokanaide kudasai. kyūkyūsha o yobimasu
          meaning: Don’t move. I’m calling an ambulance.
        - target: 心臓の病気はありますか？
          pronunciation: shinzō no byōki wa arimasu ka
          meaning: Do you have a heart condition?
    anaphylaxis:
      target: アナフィラキシーです。すぐ救急車をお願いします。
      pronunciation: anafirakishī desu. sugu kyūkyūsha o onegai shimasu
      english: It’s anaphylaxis. Get an ambulance now.
      responses:
        - target: エピペンは持っていますか？
          pronunciation: epipen wa motte imasu ka
          meaning: Do you have an adrenaline pen?
        - target: 今、呼んでいます。
          pronunciation: ima, yonde imasu
          meaning: I’m calling one now.
    bleeding:
      target: けがをして、血が止まりません。
      pronunciation: kega o shite, chi ga tomarimasen
      english: I’m hurt and the bleeding won’t stop.
      responses:
        - target: このタオルで強く押さえてください。
          pronunciation: kono taoru de tsuyoku osaete kudasai
          meaning: Press hard with this towel.
        - target: 頭は打ちましたか？
          pronunciation: atama wa uchimashita ka
          meaning: Did you hit your head?
    diabetes:
      target: 糖尿病で、低血糖を起こしています。
      pronunciation: tōnyōbyō de, teikettō o okoshite imasu
      english: I’m diabetic and my blood sugar is low.
      responses:
        - target: 甘いジュースを持ってきます。
          pronunciation: amai jūsu o motte kimasu
          meaning: I’ll bring a sugary drink.
        - target: 自分で飲めますか？
          pronunciation: jibun de nomemasu ka
          meaning: Can you drink by yourself?
    conditions:
      speakerRole: staff
      target: 持病はありますか？
      pronunciation: jibyō wa arimasu ka
      english: Do you have any medical conditions?
      responses:
        - target: ぜんそくがあります。
          pronunciation: zensoku ga arimasu
          meaning: I have asthma.
        - target: このメモに書いてあります。
          pronunciation: kono memo ni kaite arimasu
          meaning: They’re on this note.
        - target: 持病はありません。
          pronunciation: jibyō wa arimasen
          meaning: I have none.
    hospital:
      target: 今、診てもらえる病院はどこですか？
      pronunciation: ima, mite moraeru byōin wa doko desu ka
      english: Which hospital can see me now?
      responses:
        - target: 救急外来に電話してみます。
          pronunciation: kyūkyū gairai ni denwa shite mimasu
          meaning: I’ll ring the emergency department.
        - target: 市民病院が開いています。
          pronunciation: shimin byōin ga aite imasu
          audioText: 市民病院があいています。
          meaning: The city hospital is open.
  Police:
    koban:
      target: 一番近い交番はどこですか？
      pronunciation: ichiban chikai kōban wa doko desu ka
      english: Where is the nearest police box?
      responses:
        - target: 駅前にあります。
          pronunciation: ekimae ni arimasu
          meaning: In front of the station.
        - target: 一緒に行きましょう。
          pronunciation: issho ni ikimashō
          meaning: I’ll go with you.
    passport:
      target: パスポートをなくしました。
      pronunciation: pasupōto o nakushimashita
      english: I’ve lost my passport.
      responses:
        - target: 遺失届を書いてください。
          pronunciation: ishitsu todoke o kaite kudasai
          audioText: いしつとどけを書いてください。
          meaning: Please fill in a lost property report.
        - target: 最後に見たのはどこですか？
          pronunciation: saigo ni mita no wa doko desu ka
          meaning: Where did you last see it?
    stolen:
      target: かばんを盗まれました。
      pronunciation: kaban o nusumaremashita
      english: My bag has been stolen.
      responses:
        - target: いつ、どこでですか？
          pronunciation: itsu, doko de desu ka
          meaning: When and where?
        - target: 被害届を作ります。
          pronunciation: higai todoke o tsukurimasu
          audioText: ひがいとどけを作ります。
          meaning: We’ll draw up a crime report.
    child:
      target: 子どもがいなくなりました。
      pronunciation: kodomo ga inaku narimashita
      english: My child is missing.
      responses:
        - target: 年齢と服装を教えてください。
          pronunciation: nenrei to fukusō o oshiete kudasai
          meaning: Tell me their age and what they’re wearing.
        - target: 写真はありますか？
          pronunciation: shashin wa arimasu ka
          meaning: Do you have a photo?
    followed:
      target: 知らない人につけられています。
      pronunciation: shiranai hito ni tsukerarete imasu
      english: A stranger is following me.
      responses:
        - target: 店の中に入ってください。
          pronunciation: mise no naka ni haitte kudasai
          meaning: Come inside the shop.
        - target: 警察に連絡しますね。
          pronunciation: keisatsu ni renraku shimasu ne
          meaning: I’ll contact the police.
    accident:
      target: 交通事故に遭いました。
      pronunciation: kōtsū jiko ni aimashita
      english: I’ve been in a road accident.
      responses:
        - target: けが人はいますか？
          pronunciation: keganin wa imasu ka
          meaning: Is anyone injured?
        - target: 警察が来るまで待ってください。
          pronunciation: keisatsu ga kuru made matte kudasai
          meaning: Wait until the police come.
    embassy:
      target: 大使館に連絡したいです。
      pronunciation: taishikan ni renraku shitai desu
      english: I want to contact my embassy.
      responses:
        - target: 国籍はどちらですか？
          pronunciation: kokuseki wa dochira desu ka
          meaning: What’s your nationality?
        - target: 番号を調べます。
          pronunciation: bangō o shirabemasu
          meaning: I’ll look up the number.
  Earthquakes and storms:
    earthquake:
      target: 地震です！どうすればいいですか？
      pronunciation: jishin desu. dō sureba ii desu ka
      english: It’s an earthquake! What should I do?
      responses:
        - target: 頭を守って、机の下に入ってください。
          pronunciation: atama o mamotte, tsukue no shita ni haitte kudasai
          meaning: Protect your head and get under a table.
        - target: 窓から離れてください。
          pronunciation: mado kara hanarete kudasai
          meaning: Keep away from the windows.
    tsunami:
      target: 津波は来ますか？
      pronunciation: tsunami wa kimasu ka
      english: Is a tsunami coming?
      responses:
        - target: すぐ高い所へ逃げてください！
          pronunciation: sugu takai tokoro e nigete kudasai
          meaning: Get to high ground now!
        - target: 津波の心配はないそうです。
          pronunciation: tsunami no shinpai wa nai sō desu
          meaning: They say there’s no tsunami risk.
    shelter:
      target: 避難所はどこですか？
      pronunciation: hinanjo wa doko desu ka
      audioText: ヒナンジョはどこですか？
      english: Where is the evacuation shelter?
      responses:
        - target: 近くの小学校です。
          pronunciation: chikaku no shōgakkō desu
          meaning: At the local primary school.
        - target: 私について来てください。
          pronunciation: watashi ni tsuite kite kudasai
          meaning: Follow me.
    alert:
      target: この警報は何と言っていますか？
      pronunciation: kono keihō wa nan to itte imasu ka
      audioText: この警報はなんと言っていますか？
      english: What does this alert say?
      responses:
        - target: 今すぐ避難するように言っています。
          pronunciation: ima sugu hinan suru yō ni itte imasu
          meaning: It says to evacuate now.
        - target: これは訓練です。
          pronunciation: kore wa kunren desu
          meaning: It’s a drill.
    phone:
      target: 電話を貸してください。緊急です。
      pronunciation: denwa o kashite kudasai. kinkyū desu
      english: Please lend me a phone. It’s an emergency.
      responses:
        - target: これを使ってください。
          pronunciation: kore o tsukatte kudasai
          meaning: Use this one.
        - target: 私がかけましょうか？
          pronunciation: watashi ga kakemashō ka
          meaning: Shall I make the call?
