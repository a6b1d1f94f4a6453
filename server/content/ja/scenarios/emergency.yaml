note: >-
  Dial 119 for an ambulance or fire and 110 for the police; both are free, and many control rooms can add an interpreter. For anything less
  urgent, go to a kōban, the neighbourhood police box. In an earthquake protect your head, and on the coast make for high ground as soon as
  the shaking stops.
sections:
  Getting help:
    help:
      intent: shout_help
      target: 助けてください！
      pronunciation: tasukete kudasai
      english: Help!
      responses:
        - target: どうしましたか？
          pronunciation: dō shimashita ka
          meaning: What’s happened?
          answers:
            - target: けが人がいます。
              pronunciation: keganin ga imasu
              english: Someone is hurt.
            - target: 警察を呼んでください！
              pronunciation: keisatsu o yonde kudasai
              english: Call the police!
        - target: 今、人を呼びます。
          pronunciation: ima, hito o yobimasu
          meaning: I’ll get someone.
    ambulance:
      intent: call_ambulance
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
      intent: call_police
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
          answers:
            - target: この建物です。
              pronunciation: kono tatemono desu
              english: This building.
            - target: '{address}です。'
              pronunciation: '{address} desu'
              english: At {address}.
              slots: {address: address}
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
        - target: '{place}の近くにいます。'
          pronunciation: '{place} no chikaku ni imasu'
          meaning: I’m near {place}.
          slots: {place: place}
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
    need-doctor:
      intent: need_doctor
      target: 医者に診てもらう必要があります。
      pronunciation: isha ni mite morau hitsuyō ga arimasu
      english: I need a doctor.
      responses:
        - target: 救急車を呼びましょうか？
          pronunciation: kyūkyūsha o yobimashō ka
          meaning: Shall I call an ambulance?
          answers:
            - target: はい、救急車を呼んでください。
              pronunciation: hai, kyūkyūsha o yonde kudasai
              english: Yes, call an ambulance.
            - target: 自分で病院へ行けます。
              pronunciation: jibun de byōin e ikemasu
              english: I can get to hospital myself.
        - target: 近くの病院を調べます。
          pronunciation: chikaku no byōin o shirabemasu
          meaning: I’ll look up a hospital nearby.
    ask-emergency-department:
      intent: ask_emergency_department
      target: 一番近い救急病院はどこですか？
      pronunciation: ichiban chikai kyūkyū byōin wa doko desu ka
      audioText: いちばん近い救急病院はどこですか？
      english: Where’s the nearest emergency department?
      responses:
        - target: 地図で場所をお見せします。
          pronunciation: chizu de basho o omise shimasu
          meaning: I’ll show you on the map.
        - target: 遠いので、救急車を呼びましょう。
          pronunciation: tōi node, kyūkyūsha o yobimashō
          meaning: It’s far, so let’s call an ambulance.
    report-fire:
      intent: report_fire
      target: 火事です！消防車を呼んでください！
      pronunciation: kaji desu! shōbōsha o yonde kudasai
      english: Fire! Call the fire brigade!
      responses:
        - target: 今、百十九番にかけます。
          pronunciation: ima, hyakujūkyūban ni kakemasu
          audioText: 今、ひゃくじゅうきゅうばんにかけます。
          meaning: I’m calling 119 now.
        - target: 中に人はいますか？
          pronunciation: naka ni hito wa imasu ka
          meaning: Is anyone inside?
          answers:
            - target: はい、まだ中にいます。
              pronunciation: hai, mada naka ni imasu
              english: Yes, someone is still inside.
            - target: 全員外に出ました。
              pronunciation: zen’in soto ni demashita
              audioText: 全員そとに出ました。
              english: Everyone is out.
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
    state-emergency-location:
      intent: state_emergency_location
      target: 今、{address}にいます。
      pronunciation: ima, {address} ni imasu
      english: We’re at {address}.
      slots: {address: address}
      responses:
        - target: すぐ向かいます。
          pronunciation: sugu mukaimasu
          meaning: We’re on our way.
        - target: 近くに目印はありますか？
          pronunciation: chikaku ni mejirushi wa arimasu ka
          meaning: Is there a landmark nearby?
          answers:
            - target: '{place}の近くです。'
              pronunciation: '{place} no chikaku desu'
              english: Near {place}.
              slots: {place: place}
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
    report-accident:
      intent: report_accident
      target: 事故です。けが人がいます。
      pronunciation: jiko desu. keganin ga imasu
      english: There’s been an accident. Someone is hurt.
      responses:
        - target: すぐ救急車を呼びます。
          pronunciation: sugu kyūkyūsha o yobimasu
          meaning: I’m calling an ambulance now.
        - target: けが人は何人ですか？
          pronunciation: keganin wa nannin desu ka
          audioText: けが人はなんにんですか？
          meaning: How many are hurt?
          answers:
            - target: '{people}です。'
              pronunciation: '{people} desu'
              english: '{people}.'
              slots: {people: people=1}
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
  Medical:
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
          answers:
            - target: はい、心臓の病気があります。
              pronunciation: hai, shinzō no byōki ga arimasu
              english: Yes, I have a heart condition.
            - target: いいえ、ありません。
              pronunciation: iie, arimasen
              english: No, I don’t.
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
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
          answers:
            - target: はい、頭を打ちました。
              pronunciation: hai, atama o uchimashita
              english: Yes, I hit my head.
            - target: 頭は打っていません。
              pronunciation: atama wa utte imasen
              english: I didn’t hit my head.
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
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
    report-cannot-breathe:
      intent: report_cannot_breathe
      target: 息ができません。
      pronunciation: iki ga dekimasen
      english: I can’t breathe.
      responses:
        - target: すぐ救急車を呼びます。
          pronunciation: sugu kyūkyūsha o yobimasu
          meaning: I’m calling an ambulance now.
        - target: 楽な姿勢で座ってください。
          pronunciation: raku na shisei de suwatte kudasai
          meaning: Sit however is easiest.
    report-chest-pain:
      intent: report_chest_pain
      target: 胸がひどく痛みます。
      pronunciation: mune ga hidoku itamimasu
      english: I have severe chest pain.
      responses:
        - target: 動かないでください。救急車を呼びます。
          pronunciation: ugokanaide kudasai. kyūkyūsha o yobimasu
          meaning: Don’t move. I’m calling an ambulance.
        - target: いつからですか？
          pronunciation: itsu kara desu ka
          meaning: When did it start?
          answers:
            - target: ついさっきです。
              pronunciation: tsui sakki desu
              english: Just now.
            - target: '{minutes}くらい前からです。'
              pronunciation: '{minutes} kurai mae kara desu'
              english: About {minutes} ago.
              slots: {minutes: minutes=30}
    report-fall:
      intent: report_fall
      target: 転んで、起き上がれません。
      pronunciation: koronde, okiagaremasen
      english: I’ve fallen and can’t get up.
      responses:
        - target: そのまま動かないでください。人を呼びます。
          pronunciation: sono mama ugokanaide kudasai. hito o yobimasu
          meaning: Stay still. I’ll get help.
        - target: どこが痛いですか？
          pronunciation: doko ga itai desu ka
          meaning: Where does it hurt?
          answers:
            - target: '{body_part}が痛いです。'
              pronunciation: '{body_part} ga itai desu'
              english: My {body_part} hurts.
              slots: {body_part: body_part=hip}
            - target: ここです。
              pronunciation: koko desu
              english: Here.
    report-pregnancy-emergency:
      intent: report_pregnancy_emergency
      target: 妊娠しています。すぐに助けが必要です。
      pronunciation: ninshin shite imasu. sugu ni tasuke ga hitsuyō desu
      english: I’m pregnant and need urgent help.
      responses:
        - target: すぐ救急車を呼びます。
          pronunciation: sugu kyūkyūsha o yobimasu
          meaning: I’m calling an ambulance now.
        - target: 出血や破水はありますか？
          pronunciation: shukketsu ya hasui wa arimasu ka
          meaning: Is there bleeding, or have your waters broken?
          answers:
            - target: 出血しています。
              pronunciation: shukketsu shite imasu
              english: I’m bleeding.
            - target: 破水しました。
              pronunciation: hasui shimashita
              english: My waters have broken.
            - target: どちらもありませんが、痛みがあります。
              pronunciation: dochira mo arimasen ga, itami ga arimasu
              english: Neither, but I’m in pain.
  Sudden attacks:
    anaphylaxis:
      target: アナフィラキシーです。すぐ救急車をお願いします。
      pronunciation: anafirakishī desu. sugu kyūkyūsha o onegai shimasu
      english: It’s anaphylaxis. Get an ambulance now.
      responses:
        - target: エピペンは持っていますか？
          pronunciation: epipen wa motte imasu ka
          meaning: Do you have an adrenaline pen?
          answers:
            - target: はい、かばんの中にあります。
              pronunciation: hai, kaban no naka ni arimasu
              english: Yes, it’s in my bag.
            - target: もう打ちました。
              pronunciation: mō uchimashita
              english: It’s already been used.
            - target: 持っていません。
              pronunciation: motte imasen
              english: I don’t have one.
        - target: 今、呼んでいます。
          pronunciation: ima, yonde imasu
          meaning: I’m calling one now.
    report-anaphylaxis:
      intent: report_anaphylaxis
      target: 重いアレルギー反応です。アドレナリンの注射が必要です。
      pronunciation: omoi arerugī hannō desu. adorenarin no chūsha ga hitsuyō desu
      english: It’s a severe allergic reaction. We need an adrenaline injection.
      responses:
        - target: すぐ救急車を呼びます。
          pronunciation: sugu kyūkyūsha o yobimasu
          meaning: I’m calling an ambulance now.
        - target: エピペンはありますか？
          pronunciation: epipen wa arimasu ka
          meaning: Is there an adrenaline pen?
          answers:
            - target: はい、かばんの中にあります。
              pronunciation: hai, kaban no naka ni arimasu
              english: Yes, it’s in my bag.
            - target: ありません。
              pronunciation: arimasen
              english: There isn’t one.
    locate-adrenaline-pen:
      intent: locate_adrenaline_pen
      target: 私のかばんにエピペンが入っています。
      pronunciation: watashi no kaban ni epipen ga haitte imasu
      english: My adrenaline pen is in my bag.
      responses:
        - target: ありました。どこに打ちますか？
          pronunciation: arimashita. doko ni uchimasu ka
          meaning: I’ve found it. Where does it go?
          answers:
            - target: 太ももの外側です。服の上から打てます。
              pronunciation: futomomo no sotogawa desu. fuku no ue kara utemasu
              english: In the outer thigh. It works through clothes.
            - target: 渡してください。自分で打ちます。
              pronunciation: watashite kudasai. jibun de uchimasu
              english: Give it to me. I’ll do it myself.
        - target: 見つかりません。救急車を呼びます。
          pronunciation: mitsukarimasen. kyūkyūsha o yobimasu
          meaning: I can’t find it. I’m calling an ambulance.
    report-asthma-attack:
      intent: report_asthma_attack
      target: ぜんそくの発作です。吸入薬が必要です。
      pronunciation: zensoku no hossa desu. kyūnyūyaku ga hitsuyō desu
      english: I’m having an asthma attack. I need my inhaler.
      responses:
        - target: 吸入薬はどこですか？
          pronunciation: kyūnyūyaku wa doko desu ka
          meaning: Where is your inhaler?
          answers:
            - target: かばんの中です。
              pronunciation: kaban no naka desu
              english: In my bag.
            - target: 持っていません。救急車を呼んでください。
              pronunciation: motte imasen. kyūkyūsha o yonde kudasai
              english: I don’t have it. Call an ambulance.
        - target: すぐ救急車を呼びます。
          pronunciation: sugu kyūkyūsha o yobimasu
          meaning: I’m calling an ambulance now.
    diabetes:
      intent: report_low_blood_sugar
      target: 糖尿病で、低血糖を起こしています。糖分が必要です。
      pronunciation: tōnyōbyō de, teikettō o okoshite imasu. tōbun ga hitsuyō desu
      english: I’m diabetic and my blood sugar is low. I need sugar.
      responses:
        - target: 甘いジュースを持ってきます。
          pronunciation: amai jūsu o motte kimasu
          meaning: I’ll bring a sugary drink.
        - target: 自分で飲めますか？
          pronunciation: jibun de nomemasu ka
          meaning: Can you drink by yourself?
          answers:
            - target: はい、飲めます。
              pronunciation: hai, nomemasu
              english: Yes, I can.
            - target: 飲めません。救急車を呼んでください。
              pronunciation: nomemasen. kyūkyūsha o yonde kudasai
              english: I can’t. Call an ambulance.
  Someone else:
    collapsed:
      intent: report_not_breathing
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
      intent: ask_defibrillator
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
    report-unconscious:
      intent: report_unconscious
      target: 意識のない人がいます。
      pronunciation: ishiki no nai hito ga imasu
      english: Someone is unconscious.
      responses:
        - target: 息はしていますか？
          pronunciation: iki wa shite imasu ka
          meaning: Are they breathing?
          answers:
            - target: 息はしています。
              pronunciation: iki wa shite imasu
              english: They’re breathing.
            - target: 息をしていません。
              pronunciation: iki o shite imasen
              english: They’re not breathing.
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
        - target: すぐ救急車を呼びます。
          pronunciation: sugu kyūkyūsha o yobimasu
          meaning: I’m calling an ambulance now.
    report-choking:
      intent: report_choking
      target: 喉に物を詰まらせた人がいます！
      pronunciation: nodo ni mono o tsumaraseta hito ga imasu
      english: Someone is choking!
      responses:
        - target: 背中を強くたたいてください。
          pronunciation: senaka o tsuyoku tataite kudasai
          meaning: Hit them hard on the back.
        - target: 今、百十九番にかけます。
          pronunciation: ima, hyakujūkyūban ni kakemasu
          audioText: 今、ひゃくじゅうきゅうばんにかけます。
          meaning: I’m calling 119 now.
    report-stroke:
      intent: report_stroke
      target: 脳卒中だと思います。
      pronunciation: nōsotchū da to omoimasu
      english: I think it’s a stroke.
      responses:
        - target: すぐ救急車を呼びます。
          pronunciation: sugu kyūkyūsha o yobimasu
          meaning: I’m calling an ambulance now.
        - target: いつ始まりましたか？
          pronunciation: itsu hajimarimashita ka
          meaning: When did it start?
          answers:
            - target: ついさっきです。
              pronunciation: tsui sakki desu
              english: Just now.
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
            - target: '{minutes}くらい前です。'
              pronunciation: '{minutes} kurai mae desu'
              english: About {minutes} ago.
              slots: {minutes: minutes=30}
    report-seizure:
      intent: report_seizure
      target: けいれんを起こしている人がいます。
      pronunciation: keiren o okoshite iru hito ga imasu
      english: Someone is having a seizure.
      responses:
        - target: 押さえつけず、口には何も入れないでください。
          pronunciation: osaetsukezu, kuchi ni wa nani mo irenaide kudasai
          audioText: 押さえつけず、口にはなにも入れないでください。
          meaning: Don’t hold them down or put anything in their mouth.
        - target: どのくらい続いていますか？
          pronunciation: dono kurai tsuzuite imasu ka
          meaning: How long has it lasted?
          answers:
            - target: 今始まったところです。
              pronunciation: ima hajimatta tokoro desu
              english: It has just started.
            - target: 五分以上です。
              pronunciation: gofun ijō desu
              audioText: ごふん以上です。
              english: Five minutes or more.
    report-heavy-bleeding:
      intent: report_heavy_bleeding
      target: ひどく出血している人がいます。
      pronunciation: hidoku shukketsu shite iru hito ga imasu
      english: Someone is bleeding heavily.
      responses:
        - target: 傷を布で強く押さえてください。
          pronunciation: kizu o nuno de tsuyoku osaete kudasai
          meaning: Press hard on the wound with a cloth.
        - target: すぐ救急車を呼びます。
          pronunciation: sugu kyūkyūsha o yobimasu
          meaning: I’m calling an ambulance now.
    report-poisoning:
      intent: report_poisoning
      target: 子どもが有毒なものを飲み込みました。
      pronunciation: kodomo ga yūdoku na mono o nomikomimashita
      english: My child has swallowed something poisonous.
      responses:
        - target: 吐かせないでください。救急車を呼びます。
          pronunciation: hakasenaide kudasai. kyūkyūsha o yobimasu
          meaning: Don’t make them vomit. I’m calling an ambulance.
        - target: 何を飲み込みましたか？
          pronunciation: nani o nomikomimashita ka
          audioText: なにを飲み込みましたか？
          meaning: What did they swallow?
          answers:
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
            - target: これです。容器があります。
              pronunciation: kore desu. yōki ga arimasu
              english: This. I have the container.
    report-drowning:
      intent: report_drowning
      target: 人が溺れています！
      pronunciation: hito ga oborete imasu
      english: Someone is drowning!
      responses:
        - target: 浮くものを投げてください！
          pronunciation: uku mono o nagete kudasai
          meaning: Throw them something that floats!
        - target: すぐ救助を呼びます。
          pronunciation: sugu kyūjo o yobimasu
          meaning: I’m calling for rescue now.
    ask-person-ok:
      intent: ask_person_ok
      target: 大丈夫ですか？助けが必要ですか？
      pronunciation: daijōbu desu ka? tasuke ga hitsuyō desu ka
      english: Are you all right? Do you need help?
      responses:
        - target: 大丈夫です。
          pronunciation: daijōbu desu
          meaning: I’m all right.
        - target: 救急車を呼んでください。
          pronunciation: kyūkyūsha o yonde kudasai
          meaning: Please call an ambulance.
  Danger:
    say-leave-me-alone:
      intent: say_leave_me_alone
      target: やめてください！近づかないで！
      pronunciation: yamete kudasai! chikazukanaide
      english: Stop it! Stay away from me!
      responses:
        - target: 大丈夫ですか？警察を呼びましょうか？
          pronunciation: daijōbu desu ka? keisatsu o yobimashō ka
          meaning: Are you all right? Shall I call the police?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: もう大丈夫です。
              pronunciation: mō daijōbu desu
              english: I’m all right now.
        - target: すみません、もう行きます。
          pronunciation: sumimasen, mō ikimasu
          meaning: Sorry, I’m going.
    say-do-not-touch:
      intent: say_do_not_touch
      target: 触らないで！
      pronunciation: sawaranaide
      english: Don’t touch me!
      responses:
        - target: 係の人を呼びます。
          pronunciation: kakari no hito o yobimasu
          meaning: I’ll call the staff.
        - target: こちらへ来てください。
          pronunciation: kochira e kite kudasai
          meaning: Come over here.
    followed:
      intent: report_being_followed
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
    report-assault:
      intent: report_assault
      target: 人に襲われました。
      pronunciation: hito ni osowaremashita
      english: I’ve been attacked.
      responses:
        - target: 今、警察を呼びます。
          pronunciation: ima, keisatsu o yobimasu
          meaning: I’m calling the police now.
        - target: けがはありますか？
          pronunciation: kega wa arimasu ka
          meaning: Are you hurt?
          answers:
            - target: はい、救急車を呼んでください。
              pronunciation: hai, kyūkyūsha o yonde kudasai
              english: Yes, call an ambulance.
            - target: けがはありません。
              pronunciation: kega wa arimasen
              english: I’m not hurt.
    shout-thief:
      intent: shout_thief
      target: 泥棒！捕まえて！
      pronunciation: dorobō! tsukamaete
      english: Stop, thief!
      responses:
        - target: どっちへ逃げましたか？
          pronunciation: dotchi e nigemashita ka
          meaning: Which way did they go?
          answers:
            - target: あっちです。
              pronunciation: atchi desu
              english: That way.
            - target: 見失いました。
              pronunciation: miushinaimashita
              english: I lost sight of them.
        - target: 今、警察を呼びます。
          pronunciation: ima, keisatsu o yobimasu
          meaning: I’m calling the police now.
    shout-warning:
      intent: shout_warning
      target: 危ない！
      pronunciation: abunai
      english: Look out!
      responses:
        - target: ありがとう、助かりました。
          pronunciation: arigatō, tasukarimashita
          meaning: Thanks, you saved me.
        - target: みんな、下がって！
          pronunciation: minna, sagatte
          meaning: Everyone, get back!
    ask-stay-for-safety:
      intent: ask_stay_for_safety
      target: 身の危険を感じます。ここに一緒にいてもいいですか？
      pronunciation: mi no kiken o kanjimasu. koko ni issho ni ite mo ii desu ka
      english: I don’t feel safe. Can I stay here with you?
      responses:
        - target: もちろんです。ここにいてください。
          pronunciation: mochiron desu. koko ni ite kudasai
          meaning: Of course. Stay here.
        - target: 警察を呼びますね。
          pronunciation: keisatsu o yobimasu ne
          meaning: I’ll call the police.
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
      intent: report_lost_item
      target: '{belonging}をなくしました。'
      pronunciation: '{belonging} o nakushimashita'
      english: I’ve lost my {belonging}.
      slots: {belonging: belonging=passport}
      responses:
        - target: 遺失届を書いてください。
          pronunciation: ishitsu todoke o kaite kudasai
          audioText: いしつとどけを書いてください。
          meaning: Please fill in a lost property report.
        - target: 最後に見たのはどこですか？
          pronunciation: saigo ni mita no wa doko desu ka
          meaning: Where did you last see it?
          answers:
            - target: '{place}の近くです。'
              pronunciation: '{place} no chikaku desu'
              english: Near {place}.
              slots: {place: place}
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
    stolen:
      intent: report_stolen_item
      target: '{belonging}を盗まれました。'
      pronunciation: '{belonging} o nusumaremashita'
      english: Someone has stolen my {belonging}.
      slots: {belonging: belonging=bag}
      responses:
        - target: いつ、どこでですか？
          pronunciation: itsu, doko de desu ka
          meaning: When and where?
          answers:
            - target: '{past_day}、{place}の近くで盗まれました。'
              pronunciation: '{past_day}, {place} no chikaku de nusumaremashita'
              english: It was stolen {past_day}, near {place}.
              slots: {past_day: past_day, place: place}
            - target: たった今、ここで盗まれました。
              pronunciation: tatta ima, koko de nusumaremashita
              english: It was stolen here, just now.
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
          answers:
            - target: はい、この写真です。
              pronunciation: hai, kono shashin desu
              english: Yes, this photo.
            - target: 写真はありません。
              pronunciation: shashin wa arimasen
              english: I don’t have a photo.
    accident:
      target: 交通事故に遭いました。
      pronunciation: kōtsū jiko ni aimashita
      english: I’ve been in a road accident.
      responses:
        - target: けが人はいますか？
          pronunciation: keganin wa imasu ka
          meaning: Is anyone injured?
          answers:
            - target: はい、けが人がいます。
              pronunciation: hai, keganin ga imasu
              english: Yes, someone is hurt.
            - target: けが人はいません。
              pronunciation: keganin wa imasen
              english: Nobody is hurt.
        - target: 警察が来るまで待ってください。
          pronunciation: keisatsu ga kuru made matte kudasai
          meaning: Wait until the police come.
    embassy:
      intent: contact_embassy
      target: 大使館に連絡したいです。
      pronunciation: taishikan ni renraku shitai desu
      english: I want to contact my embassy.
      responses:
        - target: 国籍はどちらですか？
          pronunciation: kokuseki wa dochira desu ka
          meaning: What’s your nationality?
          answers:
            - target: '{country}です。'
              pronunciation: '{country} desu'
              english: '{country}.'
              slots: {country: country}
            - target: これが私のパスポートです。
              pronunciation: kore ga watashi no pasupōto desu
              english: This is my passport.
        - target: 番号を調べます。
          pronunciation: bangō o shirabemasu
          meaning: I’ll look up the number.
    report-missing-son:
      intent: report_missing_son
      target: 息子が見つかりません。
      pronunciation: musuko ga mitsukarimasen
      english: I can’t find my son.
      responses:
        - target: 息子さんは何歳ですか？
          pronunciation: musukosan wa nansai desu ka
          audioText: 息子さんはなんさいですか？
          meaning: How old is your son?
          answers:
            - target: '{child_age}です。'
              pronunciation: '{child_age} desu'
              english: He’s {child_age}.
              slots: {child_age: child_age=6}
            - target: '{child_age}です。これが写真です。'
              pronunciation: '{child_age} desu. kore ga shashin desu'
              english: He’s {child_age}. This is his photo.
              slots: {child_age: child_age=6}
        - target: すぐ放送で呼び出します。
          pronunciation: sugu hōsō de yobidashimasu
          meaning: We’ll put out an announcement now.
    report-missing-daughter:
      intent: report_missing_daughter
      target: 娘が見つかりません。
      pronunciation: musume ga mitsukarimasen
      english: I can’t find my daughter.
      responses:
        - target: 最後に見たのはどこですか？
          pronunciation: saigo ni mita no wa doko desu ka
          meaning: Where did you last see her?
          answers:
            - target: '{place}の近くです。'
              pronunciation: '{place} no chikaku desu'
              english: Near {place}.
              slots: {place: place}
            - target: ちょうどこの辺りです。
              pronunciation: chōdo kono atari desu
              english: Right around here.
        - target: 一緒に探します。警察にも連絡しましょう。
          pronunciation: issho ni sagashimasu. keisatsu ni mo renraku shimashō
          meaning: I’ll help you look. Let’s call the police too.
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
      intent: ask_use_phone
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
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 自分でかけます。
              pronunciation: jibun de kakemasu
              english: I’ll call myself.
    ask-evacuation-route:
      intent: ask_evacuation_route
      target: 避難が必要ですか？どこへ行けばいいですか？
      pronunciation: hinan ga hitsuyō desu ka? doko e ikeba ii desu ka
      audioText: 避難が必要ですか？どこへいけばいいですか？
      english: Do we need to evacuate? Where should we go?
      responses:
        - target: はい、ついて来てください。
          pronunciation: hai, tsuite kite kudasai
          meaning: Yes, follow me.
        - target: すぐ高台へ逃げてください。
          pronunciation: sugu takadai e nigete kudasai
          meaning: Get to high ground now.
        - target: 今はここにいてください。
          pronunciation: ima wa koko ni ite kudasai
          meaning: Stay here for now.
