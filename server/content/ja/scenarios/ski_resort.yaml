note: >-
  Sizes are in centimetres, including boots, so work yours out before you reach the hire desk. Runs are graded green, red and black, with
  red meaning intermediate. Never duck a rope: leave the resort only by an open gate and with avalanche equipment, as a rescue may be
  charged to you.
sections:
  Passes and hire:
    lift-pass:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: リフトの一日券をください。
      pronunciation: rifuto no ichinichiken o kudasai
      audioText: リフトのいちにちけんをください。
      english: A one-day lift pass, please.
      responses:
        - target: カードの保証金が五百円かかります。
          pronunciation: kādo no hoshōkin ga gohyaku en kakarimasu
          meaning: There’s a five-hundred-yen card deposit.
        - target: 今からなら四時間券がお得です。
          pronunciation: ima kara nara yojikanken ga otoku desu
          audioText: 今からならよじかん券がお得です。
          meaning: A four-hour pass is better value now.
    all-areas:
      target: この券で隣のスキー場も滑れますか？
      pronunciation: kono ken de tonari no sukījō mo suberemasu ka
      english: Does this pass cover the next resort too?
      responses:
        - target: 共通券なので滑れます。
          pronunciation: kyōtsūken na node suberemasu
          meaning: Yes, it’s a joint pass.
        - target: このエリアだけです。
          pronunciation: kono eria dake desu
          meaning: Only this area.
    hire:
      isKeyPhrase: true
      target: 板とブーツとストックを借りたいです。
      pronunciation: ita to būtsu to sutokku o karitai desu
      english: I’d like to hire skis, boots and poles.
      responses:
        - target: 身長と体重をご記入ください。
          pronunciation: shinchō to taijū o gokinyū kudasai
          meaning: Write down your height and weight.
        - target: 身分証をお願いします。
          pronunciation: mibunshō o onegai shimasu
          meaning: Some ID, please.
    foot-size:
      speakerRole: staff
      target: 足のサイズは何センチですか？
      pronunciation: ashi no saizu wa nansenchi desu ka
      audioText: 足のサイズはなんセンチですか？
      english: What’s your foot size in centimetres?
      responses:
        - target: '{shoe_size}です。'
          pronunciation: '{shoe_size} desu'
          meaning: '{shoe_size}.'
          slots: {shoe_size: shoe_size=cm_27}
        - target: 測ってもらえますか？
          pronunciation: hakatte moraemasu ka
          meaning: Could you measure me?
    level:
      speakerRole: staff
      target: どのくらい滑れますか？
      pronunciation: dono kurai suberemasu ka
      english: How well do you ski?
      responses:
        - target: 初心者です。
          pronunciation: shoshinsha desu
          meaning: I’m a beginner.
        - target: 中級です。
          pronunciation: chūkyū desu
          meaning: Intermediate.
        - target: 上級です。
          pronunciation: jōkyū desu
          meaning: Advanced.
    stance:
      speakerRole: staff
      target: スタンスはレギュラーですか、グーフィーですか？
      pronunciation: sutansu wa regyurā desu ka, gūfī desu ka
      english: Do you ride regular or goofy?
      responses:
        - target: 左足が前です。
          pronunciation: hidariashi ga mae desu
          meaning: Left foot forward.
        - target: 右足が前です。
          pronunciation: migiashi ga mae desu
          meaning: Right foot forward.
    clothes:
      target: ウェアとヘルメットも借りられますか？
      pronunciation: wea to herumetto mo kariraremasu ka
      english: Can I hire clothing and a helmet too?
      responses:
        - target: はい、試着してみてください。
          pronunciation: hai, shichaku shite mite kudasai
          meaning: Yes, try them on.
        - target: はい。手袋とゴーグルは販売のみです。
          pronunciation: hai. tebukuro to gōguru wa hanbai nomi desu
          meaning: Yes, but gloves and goggles are for sale only.
    tight:
      intent: ask_bigger_boots
      target: ブーツがきついです。
      pronunciation: būtsu ga kitsui desu
      english: The boots are too tight.
      responses:
        - target: 一つ上のサイズを出します。
          pronunciation: hitotsu ue no saizu o dashimasu
          audioText: ひとつうえのサイズを出します。
          meaning: I’ll get the next size up.
        - target: どこが当たりますか？
          pronunciation: doko ga atarimasu ka
          meaning: Where do they pinch?
          answers:
            - target: つま先です。
              pronunciation: tsumasaki desu
              english: At the toes.
            - target: すねです。
              pronunciation: sune desu
              english: At the shin.
            - target: くるぶしです。
              pronunciation: kurubushi desu
              english: At the ankle bone.
    powder:
      target: パウダー用の板に替えられますか？
      pronunciation: paudāyō no ita ni kaeraremasu ka
      english: Can I swap to powder skis?
      responses:
        - target: 差額をいただければ替えられます。
          pronunciation: sagaku o itadakereba kaeraremasu
          meaning: Yes, if you pay the difference.
        - target: 今日は全部出ています。
          pronunciation: kyō wa zenbu dete imasu
          meaning: They’re all out today.
    lesson:
      intent: ask_lesson_in_english
      target: 英語のレッスンを受けられますか？
      pronunciation: eigo no ressun o ukeraremasu ka
      english: Can I have a lesson in English?
      responses:
        - target: 午後のプライベートなら空いています。
          pronunciation: gogo no puraibēto nara aite imasu
          audioText: 午後のプライベートならあいています。
          meaning: There’s a private lesson free this afternoon.
        - target: 前日までの予約が必要です。
          pronunciation: zenjitsu made no yoyaku ga hitsuyō desu
          meaning: You need to book by the day before.
  On the mountain:
    snow:
      isWidgetEligible: true
      target: 今日の雪の状態はどうですか？
      pronunciation: kyō no yuki no jōtai wa dō desu ka
      english: What’s the snow like today?
      responses:
        - target: 新雪が三十センチ積もりました。
          pronunciation: shinsetsu ga sanjussenchi tsumorimashita
          meaning: We’ve had thirty centimetres of fresh snow.
        - target: 下のほうは凍っています。
          pronunciation: shita no hō wa kōtte imasu
          meaning: It’s icy lower down.
    easy:
      intent: ask_easy_route
      isKeyPhrase: true
      isWidgetEligible: true
      target: 初心者向けのコースはどれですか？
      pronunciation: shoshinsha muke no kōsu wa dore desu ka
      english: Which run is for beginners?
      responses:
        - target: 緑の林間コースです。
          pronunciation: midori no rinkan kōsu desu
          meaning: The green run through the trees.
        - target: このリフトの上は上級者専用です。
          pronunciation: kono rifuto no ue wa jōkyūsha sen’yō desu
          meaning: Above this lift it’s experts only.
    top-lift:
      isKeyPhrase: true
      target: 山頂のリフトは動いていますか？
      pronunciation: sanchō no rifuto wa ugoite imasu ka
      english: Is the summit lift running?
      responses:
        - target: 減速して運転中です。
          pronunciation: gensoku shite untenchū desu
          meaning: Yes, at reduced speed.
        - target: 強風で止まっています。
          pronunciation: kyōfū de tomatte imasu
          meaning: It’s stopped by high winds.
    gates:
      target: バックカントリーのゲートは開いていますか？
      pronunciation: bakkukantorī no gēto wa aite imasu ka
      audioText: バックカントリーのゲートはあいていますか？
      english: Are the backcountry gates open?
      responses:
        - target: 開いています。ビーコンはお持ちですか？
          pronunciation: aite imasu. bīkon wa omochi desu ka
          audioText: あいています。ビーコンはお持ちですか？
          meaning: Yes. Do you have a transceiver?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 持っていません。
              pronunciation: motte imasen
              english: I don’t have one.
        - target: 雪崩の危険があるため閉鎖中です。
          pronunciation: nadare no kiken ga aru tame heisachū desu
          audioText: なだれの危険があるため閉鎖中です。
          meaning: They’re closed for avalanche risk.
    backpack:
      speakerRole: staff
      target: リュックは前に抱えてください。
      pronunciation: ryukku wa mae ni kakaete kudasai
      english: Please hold your rucksack in front of you.
      responses:
        - target: はい、下ろします。
          pronunciation: hai, oroshimasu
          meaning: Yes, I’ll take it off.
        - target: 少し速度を落としてもらえますか？
          pronunciation: sukoshi sokudo o otoshite moraemasu ka
          meaning: Could you slow the lift a little?
    night:
      target: 今夜はナイターがありますか？
      pronunciation: kon’ya wa naitā ga arimasu ka
      english: Is there night skiing tonight?
      responses:
        - target: 八時まで滑れます。
          pronunciation: hachiji made suberemasu
          meaning: You can ski until eight.
        - target: 週末だけです。
          pronunciation: shūmatsu dake desu
          meaning: Only at weekends.
    ride-down:
      target: ゴンドラで下りられますか？
      pronunciation: gondora de oriraremasu ka
      english: Can I go down by gondola?
      responses:
        - target: 下りの最終は四時です。
          pronunciation: kudari no saishū wa yoji desu
          audioText: 下りの最終はヨジです。
          meaning: The last one down is at four.
        - target: はい、板は外してお乗りください。
          pronunciation: hai, ita wa hazushite onori kudasai
          meaning: Yes, take your skis off to board.
  Problems and returns:
    patrol:
      isKeyPhrase: true
      target: けが人がいます。パトロールを呼んでください。
      pronunciation: keganin ga imasu. patorōru o yonde kudasai
      english: Someone is injured. Please call the ski patrol.
      responses:
        - target: どのコースのどの辺りですか？
          pronunciation: dono kōsu no dono atari desu ka
          meaning: Which run, and whereabouts?
          answers:
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
            - target: '{number}の支柱の近くです。'
              pronunciation: '{number} no shichū no chikaku desu'
              english: Near pylon number {number}.
              slots: {number: number}
        - target: 動かさずに待っていてください。
          pronunciation: ugokasazu ni matte ite kudasai
          meaning: Wait there and don’t move them.
    dropped:
      target: リフトからストックを落としました。
      pronunciation: rifuto kara sutokku o otoshimashita
      english: I dropped a pole from the lift.
      responses:
        - target: 何番の支柱の近くですか？
          pronunciation: nanban no shichū no chikaku desu ka
          audioText: なんばんの支柱の近くですか？
          meaning: Near which pylon number?
          answers:
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
            - target: '{number}の支柱の近くです。'
              pronunciation: '{number} no shichū no chikaku desu'
              english: Near pylon number {number}.
              slots: {number: number}
        - target: 係が拾って、乗り場に届けます。
          pronunciation: kakari ga hirotte, noriba ni todokemasu
          audioText: 係が拾って、のりばに届けます。
          meaning: Staff will bring it to the bottom station.
    return:
      answerInput: time
      target: レンタルは何時までに返せばいいですか？
      pronunciation: rentaru wa nanji made ni kaeseba ii desu ka
      audioText: レンタルはなんじまでに返せばいいですか？
      english: When must I return the equipment?
      responses:
        - target: 五時までにお願いします。
          pronunciation: goji made ni onegai shimasu
          meaning: By five, please.
        - target: 明日も使うなら、乾燥室に置けます。
          pronunciation: ashita mo tsukau nara, kansōshitsu ni okemasu
          meaning: If you’re using it tomorrow, leave it in the drying room.
    shuttle:
      target: 宿へ戻るシャトルバスはどこですか？
      pronunciation: yado e modoru shatoru basu wa doko desu ka
      english: Where’s the shuttle back to the lodgings?
      responses:
        - target: センターハウスの前です。
          pronunciation: sentā hausu no mae desu
          meaning: In front of the base lodge.
        - target: どちらにお泊まりですか？
          pronunciation: dochira ni otomari desu ka
          meaning: Where are you staying?
          answers:
            - target: '{address}です。'
              pronunciation: '{address} desu'
              english: At {address}.
              slots: {address: address}
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
