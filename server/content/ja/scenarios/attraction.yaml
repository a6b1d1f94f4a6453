note: >-
  Popular attractions sell timed tickets online and may have none at the door. A 整理券 is a free numbered ticket that gives you a time to come
  back. Queue behind the attendant holding the “end of the queue” sign, and arrive early for performances, which start on the minute.
sections:
  Tickets:
    have-tickets:
      speakerRole: staff
      target: チケットはお持ちですか？
      pronunciation: chiketto wa omochi desu ka
      english: Do you have tickets?
      responses:
        - target: はい、スマホにあります。
          pronunciation: hai, sumaho ni arimasu
          meaning: Yes, on my phone.
        - target: これから買います。
          pronunciation: kore kara kaimasu
          meaning: I still need to buy them.
    party-size:
      speakerRole: staff
      target: 何名様ですか？
      pronunciation: nanmei-sama desu ka
      audioText: なんめい様ですか？
      english: How many of you are there?
      responses:
        - target: '{people}です。'
          pronunciation: '{people} desu'
          meaning: '{people}.'
          slots: {people: people}
        - target: '{adults}と{children}です。'
          pronunciation: '{adults} to {children} desu'
          meaning: '{adults} and {children}.'
          slots: {adults: adults, children: children=1}
    ask-tickets-available:
      intent: ask_tickets_available
      target: チケットはまだありますか？
      pronunciation: chiketto wa mada arimasu ka
      english: Are there any tickets left?
      responses:
        - target: いつのチケットですか？
          pronunciation: itsu no chiketto desu ka
          meaning: For which day?
          answers:
            - target: '{day}です。'
              pronunciation: '{day} desu'
              english: '{day}.'
              slots: {day: day=today}
            - target: 一番早く取れる日でお願いします。
              pronunciation: ichiban hayaku toreru hi de onegai shimasu
              audioText: いちばん早く取れる日でお願いします。
              english: The first day available, please.
        - target: 申し訳ございません、完売です。
          pronunciation: mōshiwake gozaimasen, kanbai desu
          meaning: I’m sorry, we’re sold out.
    buy-family-tickets:
      intent: buy_family_tickets
      target: '{adults}と{children}でお願いします。'
      pronunciation: '{adults} to {children} de onegai shimasu'
      english: '{adults} and {children}, please.'
      slots: {adults: adults, children: children}
      responses:
        - target: 三歳以下のお子様は無料です。
          pronunciation: sansai ika no okosama wa muryō desu
          audioText: さんさい以下のお子様は無料です。
          meaning: Children aged three and under are free.
        - target: 券売機でお求めください。
          pronunciation: kenbaiki de omotome kudasai
          meaning: Please use the ticket machine.
    ask-family-ticket:
      intent: ask_family_ticket
      target: 家族向けのセット券はありますか？
      pronunciation: kazokumuke no settoken wa arimasu ka
      english: Is there a family ticket?
      responses:
        - target: はい、親子のセット券がございます。
          pronunciation: hai, oyako no settoken ga gozaimasu
          meaning: Yes, there’s a parent and child ticket.
        - target: お一人ずつのチケットのみです。
          pronunciation: ohitori zutsu no chiketto nomi desu
          audioText: おひとりずつのチケットのみです。
          meaning: Only individual tickets.
    collect-booked-tickets:
      intent: collect_booked_tickets
      target: 予約したチケットを受け取りに来ました。
      pronunciation: yoyaku shita chiketto o uketori ni kimashita
      english: I’m here to collect my tickets.
      responses:
        - target: ご予約のお名前は？
          pronunciation: goyoyaku no onamae wa
          meaning: What name is the booking under?
          answers:
            - target: '{name}です。'
              pronunciation: '{name} desu'
              english: It’s {name}.
              slots: {name: name}
            - target: これが予約の確認メールです。
              pronunciation: kore ga yoyaku no kakunin mēru desu
              english: This is my confirmation email.
        - target: そのQRコードで、そのまま入れます。
          pronunciation: sono kyūāru kōdo de, sono mama hairemasu
          audioText: そのQRコードで、そのままハイレます。
          meaning: You can go straight in with that QR code.
    ask-fast-track:
      intent: ask_fast_track
      target: 並ばずに入れるチケットはありますか？
      pronunciation: narabazu ni haireru chiketto wa arimasu ka
      audioText: 並ばずにハイレるチケットはありますか？
      english: Is there a fast-track ticket?
      responses:
        - target: アプリでご購入いただけます。
          pronunciation: apuri de gokōnyū itadakemasu
          meaning: You can buy one in the app.
        - target: 本日分は売り切れました。
          pronunciation: honjitsubun wa urikiremashita
          meaning: Today’s have sold out.
    ask-numbered-ticket:
      target: 整理券は必要ですか？
      pronunciation: seiriken wa hitsuyō desu ka
      english: Do I need a numbered ticket?
      responses:
        - target: はい、あちらで配っています。
          pronunciation: hai, achira de kubatte imasu
          meaning: Yes, they’re handing them out over there.
        - target: 今日は整理券なしで入れます。
          pronunciation: kyō wa seiriken nashi de hairemasu
          audioText: きょうは整理券なしでハイレます。
          meaning: Today you can go in without one.
  Going in:
    bag-check:
      speakerRole: staff
      target: 手荷物を確認させていただきます。
      pronunciation: tenimotsu o kakunin sasete itadakimasu
      english: I need to check your bag.
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Here you are.
        - target: 飲み物は持ち込めますか？
          pronunciation: nomimono wa mochikomemasu ka
          meaning: Can I take a drink in?
    ask-right-queue:
      intent: ask_right_queue
      target: 入場の列はここですか？
      pronunciation: nyūjō no retsu wa koko desu ka
      english: Is this the queue to get in?
      responses:
        - target: はい、ここが最後尾です。
          pronunciation: hai, koko ga saikōbi desu
          audioText: はい、ここがさいこうびです。
          meaning: Yes, this is the end of it.
        - target: これはチケットを買う列です。
          pronunciation: kore wa chiketto o kau retsu desu
          meaning: This is the queue to buy tickets.
    ask-bring-food:
      intent: ask_bring_food
      target: 食べ物を持ち込んでもいいですか？
      pronunciation: tabemono o mochikonde mo ii desu ka
      english: Can we bring our own food?
      responses:
        - target: 休憩エリアで召し上がれます。
          pronunciation: kyūkei eria de meshiagaremasu
          meaning: You can eat it in the rest area.
        - target: 持ち込みはお断りしております。
          pronunciation: mochikomi wa okotowari shite orimasu
          meaning: We don’t allow outside food.
    ask-height-limit:
      intent: ask_height_limit
      target: 身長や年齢の制限はありますか？
      pronunciation: shinchō ya nenrei no seigen wa arimasu ka
      english: Is there a height or age limit?
      responses:
        - target: 身長百二十センチ以上です。
          pronunciation: shinchō hyakunijussenchi ijō desu
          audioText: 身長ひゃくにじゅっせんち以上です。
          meaning: You must be at least 120 centimetres tall.
        - target: どなたでもご利用いただけます。
          pronunciation: donata de mo goriyō itadakemasu
          meaning: It’s open to everyone.
    ask-lift-to-top:
      intent: ask_lift_to_top
      target: 一番上までエレベーターで行けますか？
      pronunciation: ichiban ue made erebētā de ikemasu ka
      audioText: いちばんうえまでエレベーターで行けますか？
      english: Is there a lift to the top?
      responses:
        - target: はい、直通です。
          pronunciation: hai, chokutsū desu
          meaning: Yes, it goes straight up.
        - target: 最後は階段になります。
          pronunciation: saigo wa kaidan ni narimasu
          meaning: The last part is stairs.
    ask-wheelchair-spaces:
      intent: ask_wheelchair_spaces
      target: 車椅子席はありますか？
      pronunciation: kurumaisu seki wa arimasu ka
      audioText: くるまいす席はありますか？
      english: Do you have wheelchair spaces?
      responses:
        - target: はい、係員がご案内します。
          pronunciation: hai, kakariin ga goannai shimasu
          meaning: Yes, staff will take you there.
        - target: 事前のご予約が必要です。
          pronunciation: jizen no goyoyaku ga hitsuyō desu
          meaning: They need to be booked ahead.
    ask-hearing-loop:
      intent: ask_hearing_loop
      target: 補聴器用のヒアリングループはありますか？
      pronunciation: hochōkiyō no hiaringu rūpu wa arimasu ka
      english: Is there a hearing loop?
      responses:
        - target: 一部のお席でお使いいただけます。
          pronunciation: ichibu no oseki de otsukai itadakemasu
          meaning: It works in some of the seats.
        - target: ございませんが、字幕の端末をお貸しできます。
          pronunciation: gozaimasen ga, jimaku no tanmatsu o okashi dekimasu
          meaning: No, but we can lend you a caption device.
  Inside:
    no-filming:
      speakerRole: staff
      target: 上演中の撮影はご遠慮ください。
      pronunciation: jōenchū no satsuei wa goenryo kudasai
      english: Please don’t take pictures during the show.
      responses:
        - target: すみません、しまいます。
          pronunciation: sumimasen, shimaimasu
          meaning: Sorry, I’ll put it away.
        - target: 終わったあとなら、いいですか？
          pronunciation: owatta ato nara, ii desu ka
          meaning: Is it all right afterwards?
    ask-show-start:
      intent: ask_show_start
      target: 何時に始まりますか？
      pronunciation: nanji ni hajimarimasu ka
      audioText: なんじに始まりますか？
      english: What time does it start?
      responses:
        - target: 二時に始まります。
          pronunciation: niji ni hajimarimasu
          audioText: にじに始まります。
          meaning: It starts at two.
        - target: もう始まっています。
          pronunciation: mō hajimatte imasu
          meaning: It has already started.
    ask-show-end:
      intent: ask_show_end
      target: 何時に終わりますか？
      pronunciation: nanji ni owarimasu ka
      audioText: なんじに終わりますか？
      english: What time does it finish?
      responses:
        - target: 四時半の予定です。
          pronunciation: yojihan no yotei desu
          audioText: よじ半の予定です。
          meaning: It’s due to end at half past four.
        - target: 休憩を入れて、九時頃です。
          pronunciation: kyūkei o irete, kujigoro desu
          audioText: 休憩を入れて、くじ頃です。
          meaning: At about nine, with the interval.
    ask-find-seat:
      intent: ask_find_seat
      target: この席はどこですか？
      pronunciation: kono seki wa doko desu ka
      english: Where are these seats?
      responses:
        - target: 二階の右側です。
          pronunciation: nikai no migigawa desu
          audioText: にかいの右側です。
          meaning: Upstairs, on the right.
        - target: お席までご案内します。
          pronunciation: oseki made goannai shimasu
          meaning: I’ll show you to them.
    ask-feeding-time:
      intent: ask_feeding_time
      target: 動物の餌の時間は何時ですか？
      pronunciation: dōbutsu no esa no jikan wa nanji desu ka
      audioText: 動物の餌の時間はなんじですか？
      english: When are the animals fed?
      responses:
        - target: 十一時と三時です。
          pronunciation: jūichiji to sanji desu
          audioText: じゅういちじとさんじです。
          meaning: At eleven and three.
        - target: 今日はもう終わりました。
          pronunciation: kyō wa mō owarimashita
          audioText: きょうはもう終わりました。
          meaning: It’s over for today.
    ask-quiet-space:
      intent: ask_quiet_space
      target: 静かに休める場所はありますか？
      pronunciation: shizuka ni yasumeru basho wa arimasu ka
      english: Is there somewhere quiet to take a break?
      responses:
        - target: 休憩室へご案内します。
          pronunciation: kyūkeishitsu e goannai shimasu
          meaning: I’ll take you to the lounge.
        - target: 外のベンチが静かです。
          pronunciation: soto no benchi ga shizuka desu
          meaning: The benches outside are quiet.
    ask-gift-shop:
      intent: ask_gift_shop
      target: お土産の売り場はどこですか？
      pronunciation: omiyage no uriba wa doko desu ka
      english: Where’s the gift shop?
      responses:
        - target: 出口の手前です。
          pronunciation: deguchi no temae desu
          audioText: でぐちの手前です。
          meaning: Just before the exit.
        - target: 本日の営業は終了しました。
          pronunciation: honjitsu no eigyō wa shūryō shimashita
          meaning: It has closed for today.
    ask-first-aid:
      intent: ask_first_aid
      target: 救護室はどこですか？
      pronunciation: kyūgoshitsu wa doko desu ka
      english: Where’s the first aid point?
      responses:
        - target: 正面ゲートの横です。
          pronunciation: shōmen gēto no yoko desu
          meaning: Beside the main gate.
        - target: 係の者を呼びます。動けますか？
          pronunciation: kakari no mono o yobimasu. ugokemasu ka
          meaning: I’ll call someone. Can you move?
          answers:
            - target: 少しなら歩けます。
              pronunciation: sukoshi nara arukemasu
              english: I can walk a little.
            - target: 歩けません。
              pronunciation: arukemasen
              english: I can’t walk.
    ask-changing-rooms:
      intent: ask_changing_rooms
      target: 更衣室はどこですか？
      pronunciation: kōishitsu wa doko desu ka
      english: Where are the changing rooms?
      responses:
        - target: この奥の右側です。
          pronunciation: kono oku no migigawa desu
          meaning: At the back, on the right.
        - target: 二階にあります。
          pronunciation: nikai ni arimasu
          meaning: On the first floor, one up from the ground.
