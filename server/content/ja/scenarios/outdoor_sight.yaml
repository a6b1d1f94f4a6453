note: >-
  Bins are rare, so carry your rubbish away, and keep off moss and roped-off lawns. Formal gardens usually charge and often forbid picnics
  and tripods. On mountain trails greet others with “konnichiwa”, heed bear warnings and start early, as it gets dark sooner than you may
  expect.
sections:
  Arriving:
    closing-soon:
      speakerRole: staff
      target: まもなく閉園です。
      pronunciation: mamonaku heien desu
      audioText: まもなくヘイエンです。
      english: We’ll be closing soon.
      responses:
        - target: 出口はどちらですか？
          pronunciation: deguchi wa dochira desu ka
          audioText: でぐちはどちらですか？
          meaning: Which way is the exit?
        - target: あと何分いられますか？
          pronunciation: ato nanpun iraremasu ka
          audioText: あとなんぷんいられますか？
          meaning: How many more minutes can I stay?
    keep-out:
      speakerRole: staff
      target: そこは入らないでください。
      pronunciation: soko wa hairanaide kudasai
      english: Please don’t go in there.
      responses:
        - target: すみません、気づきませんでした。
          pronunciation: sumimasen, kizukimasen deshita
          meaning: Sorry, I didn’t realise.
        - target: どこを通ればいいですか？
          pronunciation: doko o tōreba ii desu ka
          meaning: Which way should I go?
    ask-free-entry:
      intent: ask_free_entry
      target: 入場は無料ですか？
      pronunciation: nyūjō wa muryō desu ka
      english: Is it free to go in?
      responses:
        - target: はい、無料です。
          pronunciation: hai, muryō desu
          meaning: Yes, it’s free.
        - target: 庭園だけ有料です。
          pronunciation: teien dake yūryō desu
          meaning: Only the garden has a charge.
    ask-path-accessible:
      intent: ask_path_accessible
      target: この道は、車椅子やベビーカーでも通れますか？
      pronunciation: kono michi wa, kurumaisu ya bebīkā de mo tōremasu ka
      audioText: この道は、くるまいすやベビーカーでもとおれますか？
      english: Is the path suitable for a wheelchair or a pushchair?
      responses:
        - target: はい、舗装されています。
          pronunciation: hai, hosō sarete imasu
          meaning: Yes, it’s paved.
        - target: 砂利と石段があるので、難しいです。
          pronunciation: jari to ishidan ga aru node, muzukashii desu
          meaning: It’s difficult, as there’s gravel and stone steps.
    ask-dogs-allowed:
      intent: ask_dogs_allowed
      target: 犬を連れて入れますか？
      pronunciation: inu o tsurete hairemasu ka
      audioText: 犬を連れてハイレますか？
      english: Are dogs allowed?
      responses:
        - target: リードを付ければ大丈夫です。
          pronunciation: rīdo o tsukereba daijōbu desu
          meaning: Yes, on a lead.
        - target: 補助犬以外は入れません。
          pronunciation: hojoken igai wa hairemasen
          audioText: ほじょけん以外はハイレません。
          meaning: Only assistance dogs.
    ask-picnic:
      intent: ask_picnic
      target: ここでお弁当を食べてもいいですか？
      pronunciation: koko de obentō o tabete mo ii desu ka
      english: Can we have a picnic here?
      responses:
        - target: どうぞ。ごみはお持ち帰りください。
          pronunciation: dōzo. gomi wa omochikaeri kudasai
          meaning: Yes. Please take your rubbish with you.
        - target: 飲食は休憩所でお願いします。
          pronunciation: inshoku wa kyūkeijo de onegai shimasu
          audioText: 飲食はきゅうけいじょでお願いします。
          meaning: Please eat only in the rest area.
    ask-playground:
      intent: ask_playground
      target: 子どもの遊び場はありますか？
      pronunciation: kodomo no asobiba wa arimasu ka
      english: Is there a playground?
      responses:
        - target: 池の向こうに遊具があります。
          pronunciation: ike no mukō ni yūgu ga arimasu
          meaning: There’s play equipment beyond the pond.
        - target: 遊具はありませんが、広場があります。
          pronunciation: yūgu wa arimasen ga, hiroba ga arimasu
          meaning: No equipment, but there’s an open space.
    ask-shade-seat:
      intent: ask_shade_seat
      target: 日陰で座れる所はありますか？
      pronunciation: hikage de suwareru tokoro wa arimasu ka
      english: Is there somewhere to sit in the shade?
      responses:
        - target: この先に、屋根付きのベンチがあります。
          pronunciation: kono saki ni, yanetsuki no benchi ga arimasu
          meaning: There are covered benches further on.
        - target: 売店の中が涼しいですよ。
          pronunciation: baiten no naka ga suzushii desu yo
          meaning: It’s cool inside the shop.
    ask-refill-water:
      intent: ask_refill_water
      target: 水筒に水を入れられる所はありますか？
      pronunciation: suitō ni mizu o irerareru tokoro wa arimasu ka
      english: Where can I fill my bottle?
      responses:
        - target: トイレの横に水飲み場があります。
          pronunciation: toire no yoko ni mizunomiba ga arimasu
          audioText: トイレの横にみずのみばがあります。
          meaning: There’s a drinking fountain by the toilets.
        - target: 自動販売機しかありません。
          pronunciation: jidō hanbaiki shika arimasen
          meaning: There are only vending machines.
  Views and photos:
    shall-i-take-one:
      speakerRole: staff
      target: お写真、撮りましょうか？
      pronunciation: oshashin, torimashō ka
      english: Shall I take a photo for you?
      responses:
        - target: はい、お願いします。
          pronunciation: hai, onegai shimasu
          meaning: Yes, please.
        - target: 大丈夫です。ありがとうございます。
          pronunciation: daijōbu desu. arigatō gozaimasu
          meaning: I’m fine, thank you.
    ask-best-view:
      intent: ask_best_view
      target: 一番眺めがいいのはどこですか？
      pronunciation: ichiban nagame ga ii no wa doko desu ka
      audioText: いちばん眺めがいいのはどこですか？
      english: Where’s the best view?
      responses:
        - target: この上の展望台です。
          pronunciation: kono ue no tenbōdai desu
          meaning: From the viewpoint above here.
        - target: 橋の上からがきれいですよ。
          pronunciation: hashi no ue kara ga kirei desu yo
          meaning: It’s lovely from the bridge.
    ask-take-our-photo:
      intent: ask_take_our_photo
      target: 私たちの写真を撮っていただけますか？
      pronunciation: watashitachi no shashin o totte itadakemasu ka
      english: Could you take a photo of us?
      responses:
        - target: いいですよ。撮りますね。
          pronunciation: ii desu yo. torimasu ne
          meaning: Of course. Here goes.
        - target: 後ろの景色も入れますか？
          pronunciation: ushiro no keshiki mo iremasu ka
          audioText: 後ろの景色もいれますか？
          meaning: Shall I get the view in too?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 顔をアップでお願いします。
              pronunciation: kao o appu de onegai shimasu
              english: A close-up, please.
    ask-sunset-time:
      intent: ask_sunset_time
      target: 日の入りは何時ですか？
      pronunciation: hi no iri wa nanji desu ka
      audioText: ひのいりはなんじですか？
      english: What time is sunset?
      responses:
        - target: 五時半頃です。
          pronunciation: gojihan goro desu
          audioText: ごじ半頃です。
          meaning: At about half past five.
        - target: もうすぐですよ。
          pronunciation: mō sugu desu yo
          meaning: It’s very soon.
    ask-monument:
      intent: ask_monument
      target: これは何の記念碑ですか？
      pronunciation: kore wa nan no kinenhi desu ka
      audioText: これはなんの記念碑ですか？
      english: What is this monument?
      responses:
        - target: 戦争で亡くなった方の慰霊碑です。
          pronunciation: sensō de nakunatta kata no ireihi desu
          audioText: 戦争で亡くなったかたの慰霊碑です。
          meaning: It’s a memorial to people who died in the war.
        - target: 俳句が刻まれています。
          pronunciation: haiku ga kizamarete imasu
          meaning: It has a haiku carved on it.
    ask-drone:
      intent: ask_drone
      target: ここでドローンを飛ばしてもいいですか？
      pronunciation: koko de dorōn o tobashite mo ii desu ka
      english: May I fly a drone here?
      responses:
        - target: ここは飛行禁止です。
          pronunciation: koko wa hikō kinshi desu
          meaning: Flying is forbidden here.
        - target: 機体の登録と、事前の許可が必要です。
          pronunciation: kitai no tōroku to, jizen no kyoka ga hitsuyō desu
          meaning: You need to register it and get permission first.
  Trails:
    going-up-now:
      speakerRole: staff
      target: 今から登りますか？
      pronunciation: ima kara noborimasu ka
      english: Are you going up now?
      responses:
        - target: はい、山頂まで行きます。
          pronunciation: hai, sanchō made ikimasu
          meaning: Yes, to the top.
        - target: 途中で引き返します。
          pronunciation: tochū de hikikaeshimasu
          meaning: I’ll turn back partway.
    ask-trail-start:
      intent: ask_trail_start
      target: このコースの入口はどこですか？
      pronunciation: kono kōsu no iriguchi wa doko desu ka
      audioText: このコースのいりぐちはどこですか？
      english: Where does the path start?
      responses:
        - target: 駐車場の奥です。
          pronunciation: chūshajō no oku desu
          meaning: At the back of the car park.
        - target: 今は通行止めです。
          pronunciation: ima wa tsūkōdome desu
          meaning: It’s closed at the moment.
    ask-trail-difficulty:
      intent: ask_trail_difficulty
      target: 歩くのは大変ですか？
      pronunciation: aruku no wa taihen desu ka
      english: Is it a difficult walk?
      responses:
        - target: 平らで歩きやすいですよ。
          pronunciation: taira de arukiyasui desu yo
          meaning: It’s flat and easy.
        - target: 急なので、登山靴が必要です。
          pronunciation: kyū na node, tozangutsu ga hitsuyō desu
          audioText: 急なので、とざんぐつが必要です。
          meaning: It’s steep, so you need walking boots.
    ask-trail-length:
      intent: ask_trail_length
      target: 歩くとどのくらいかかりますか？
      pronunciation: aruku to dono kurai kakarimasu ka
      english: How long is the walk?
      responses:
        - target: 一周四十分です。
          pronunciation: isshū yonjuppun desu
          audioText: 一周よんじゅっぷんです。
          meaning: Forty minutes for the circuit.
        - target: 往復で三時間です。
          pronunciation: ōfuku de sanjikan desu
          audioText: 往復でさんじかんです。
          meaning: Three hours there and back.
    ask-bears:
      target: この辺りに熊は出ますか？
      pronunciation: kono atari ni kuma wa demasu ka
      english: Are there bears around here?
      responses:
        - target: 目撃されています。一人で行かないでください。
          pronunciation: mokugeki sarete imasu. hitori de ikanaide kudasai
          audioText: 目撃されています。ひとりで行かないでください。
          meaning: They’ve been seen. Don’t go alone.
        - target: 最近は聞きませんが、注意してください。
          pronunciation: saikin wa kikimasen ga, chūi shite kudasai
          meaning: I’ve heard nothing lately, but take care.
    need-rescue-outdoors:
      intent: need_rescue_outdoors
      target: 動けなくなりました。救助をお願いします。
      pronunciation: ugokenaku narimashita. kyūjo o onegai shimasu
      english: We’re stuck and need rescuing.
      responses:
        - target: その場を動かず、現在地を教えてください。
          pronunciation: sono ba o ugokazu, genzaichi o oshiete kudasai
          meaning: Stay where you are, and tell me your location.
        - target: けが人はいますか？
          pronunciation: keganin wa imasu ka
          meaning: Is anyone hurt?
          answers:
            - target: はい、けが人がいます。
              pronunciation: hai, keganin ga imasu
              english: Yes, someone is hurt.
            - target: けが人はいません。
              pronunciation: keganin wa imasen
              english: Nobody is hurt.
    ask-restrain-dog:
      intent: ask_restrain_dog
      target: 犬を押さえていてください。
      pronunciation: inu o osaete ite kudasai
      english: Please hold on to your dog.
      responses:
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
        - target: すみません、リードをつけます。
          pronunciation: sumimasen, rīdo o tsukemasu
          meaning: Sorry, I’ll put its lead on.
  Beach:
    ask-safe-to-swim:
      intent: ask_safe_to_swim
      target: ここで泳いでも安全ですか？
      pronunciation: koko de oyoide mo anzen desu ka
      english: Is it safe to swim here?
      responses:
        - target: 監視員がいる区域で泳いでください。
          pronunciation: kanshiin ga iru kuiki de oyoide kudasai
          meaning: Swim in the area with lifeguards.
        - target: 流れが強いので、遊泳禁止です。
          pronunciation: nagare ga tsuyoi node, yūei kinshi desu
          meaning: The current is strong, so swimming is forbidden.
        - target: 今はクラゲが出ています。
          pronunciation: ima wa kurage ga dete imasu
          meaning: There are jellyfish at the moment.
    hire-sun-loungers:
      intent: hire_sun_loungers
      target: ビーチチェアを{loungers}と、パラソルを一本お願いします。
      pronunciation: bīchi chea o {loungers} to, parasoru o ippon onegai shimasu
      audioText: ビーチチェアを{loungers}と、パラソルをいっぽんお願いします。
      english: '{loungers} and a parasol, please.'
      slots: {loungers: loungers}
      responses:
        - target: 五時までにお返しください。
          pronunciation: goji made ni okaeshi kudasai
          audioText: ごじまでにお返しください。
          meaning: Please return them by five.
        - target: 今日は全部貸し出し中です。
          pronunciation: kyō wa zenbu kashidashichū desu
          audioText: きょうは全部貸し出し中です。
          meaning: They’re all taken today.
    ask-lifeguard:
      intent: ask_lifeguard
      target: ここにライフセーバーはいますか？
      pronunciation: koko ni raifusēbā wa imasu ka
      english: Is there a lifeguard here?
      responses:
        - target: はい、夕方までいます。
          pronunciation: hai, yūgata made imasu
          meaning: Yes, until the early evening.
        - target: いいえ、今はいません。
          pronunciation: iie, ima wa imasen
          meaning: No, not at the moment.
  Sports:
    ask-equipment-hire:
      intent: ask_equipment_hire
      target: ここで道具を借りられますか？
      pronunciation: koko de dōgu o kariraremasu ka
      english: Can I hire the equipment here?
      responses:
        - target: はい、一日三千円です。
          pronunciation: hai, ichinichi sanzen en desu
          audioText: はい、いちにち三千円です。
          meaning: Yes, it’s three thousand yen a day.
        - target: レンタルはしていません。
          pronunciation: rentaru wa shite imasen
          meaning: We don’t hire it out.
    ask-beginner-suitable:
      intent: ask_beginner_suitable
      target: 初心者でも大丈夫ですか？
      pronunciation: shoshinsha demo daijōbu desu ka
      english: Is it suitable for beginners?
      responses:
        - target: はい、初めてでも大丈夫です。
          pronunciation: hai, hajimete demo daijōbu desu
          meaning: Yes, even if it’s your first time.
        - target: いいえ、経験者向けです。
          pronunciation: iie, keikensha muke desu
          meaning: No, it’s for people with experience.
    ask-borrow-bike-pump:
      intent: ask_borrow_bike_pump
      target: 自転車がパンクしました。空気入れはありますか？
      pronunciation: jitensha ga panku shimashita. kūkiire wa arimasu ka
      english: My bike has a flat tyre. Do you have a pump?
      responses:
        - target: はい、使ってください。
          pronunciation: hai, tsukatte kudasai
          meaning: Yes, help yourself.
        - target: ありませんが、近くに自転車屋があります。
          pronunciation: arimasen ga, chikaku ni jitenshaya ga arimasu
          meaning: No, but there’s a bike shop nearby.
