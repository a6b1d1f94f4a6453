note: >-
  Drive on the left, and stop completely at the red triangular 止まれ sign and before level crossings. At the pump, red is regular petrol,
  yellow is premium and green is diesel: 軽油 means diesel, not fuel for a kei car. Street parking is rarely allowed. Every accident, however
  small, must be reported to the police on 110.
sections:
  Fuel and charging:
    which-fuel:
      speakerRole: staff
      target: レギュラー満タンでよろしいですか？
      pronunciation: regyurā mantan de yoroshii desu ka
      english: Shall I fill it up with regular?
      responses:
        - target: はい、お願いします。
          pronunciation: hai, onegai shimasu
          meaning: Yes, please.
        - target: ハイオクでお願いします。
          pronunciation: haioku de onegai shimasu
          meaning: Premium, please.
        - target: '{yen}分だけお願いします。'
          pronunciation: '{yen} bun dake onegai shimasu'
          audioText: '{yen}ぶんだけお願いします。'
          meaning: Just {yen} of fuel, please.
          slots: {yen: small_yen=3000}
    cash-or-card:
      speakerRole: staff
      target: 現金ですか、カードですか？
      pronunciation: genkin desu ka, kādo desu ka
      english: Cash or card?
      responses:
        - target: 現金で払います。
          pronunciation: genkin de haraimasu
          meaning: I’ll pay cash.
        - target: カードでお願いします。
          pronunciation: kādo de onegai shimasu
          meaning: By card, please.
    wipe-windows:
      speakerRole: staff
      target: 窓をお拭きしましょうか？
      pronunciation: mado o ofuki shimashō ka
      english: Shall I clean the windows?
      responses:
        - target: はい、お願いします。
          pronunciation: hai, onegai shimasu
          meaning: Yes, please.
        - target: いいえ、結構です。
          pronunciation: iie, kekkō desu
          meaning: No, thank you.
    ask-petrol-station:
      intent: ask_petrol_station
      target: 一番近いガソリンスタンドはどこですか？
      pronunciation: ichiban chikai gasorin sutando wa doko desu ka
      audioText: いちばん近いガソリンスタンドはどこですか？
      english: Where’s the nearest petrol station?
      responses:
        - target: この国道を二キロほど行った所です。
          pronunciation: kono kokudō o nikiro hodo itta tokoro desu
          audioText: この国道をにきろほどいった所です。
          meaning: About two kilometres along this main road.
        - target: この先はしばらくありません。
          pronunciation: kono saki wa shibaraku arimasen
          meaning: There’s none for a long way ahead.
    fill-up-petrol:
      intent: fill_up_petrol
      target: レギュラー満タンでお願いします。
      pronunciation: regyurā mantan de onegai shimasu
      english: Fill it up with regular petrol, please.
      responses:
        - target: 給油口を開けて、エンジンを止めてください。
          pronunciation: kyūyuguchi o akete, enjin o tomete kudasai
          audioText: きゅうゆぐちを開けて、エンジンをとめてください。
          meaning: Open the fuel flap and turn off the engine.
        - target: ここはセルフですが、やり方をお教えします。
          pronunciation: koko wa serufu desu ga, yarikata o o-oshie shimasu
          audioText: ここはセルフですが、やりかたをお教えします。
          meaning: It’s self-service here, but I’ll show you how.
    buy-diesel:
      intent: buy_diesel
      target: 軽油を満タンでお願いします。
      pronunciation: keiyu o mantan de onegai shimasu
      english: Fill it up with diesel, please.
      responses:
        - target: ディーゼル車で間違いないですか？
          pronunciation: dīzerusha de machigai nai desu ka
          meaning: Are you sure it’s a diesel car?
          answers:
            - target: はい、ディーゼル車です。
              pronunciation: hai, dīzerusha desu
              english: Yes, it’s a diesel.
            - target: 確認してもらえますか？
              pronunciation: kakunin shite moraemasu ka
              english: Could you check?
        - target: 軽油はあちらのレーンです。
          pronunciation: keiyu wa achira no rēn desu
          meaning: Diesel is in that lane.
    pay-for-pump:
      intent: pay_for_pump
      target: '{number}の給油機の支払いをお願いします。'
      pronunciation: '{number} no kyūyuki no shiharai o onegai shimasu'
      english: I’d like to pay for pump number {number}.
      slots: {number: number}
      responses:
        - target: 四千二百円です。
          pronunciation: yonsennihyaku en desu
          audioText: よんせんにひゃくえんです。
          meaning: That’s 4,200 yen.
        - target: お支払いは給油機でお願いします。
          pronunciation: oshiharai wa kyūyuki de onegai shimasu
          meaning: Please pay at the pump.
    ask-ev-charger:
      intent: ask_ev_charger
      target: 電気自動車はどこで充電できますか？
      pronunciation: denki jidōsha wa doko de jūden dekimasu ka
      english: Where can I charge an electric car?
      responses:
        - target: 道の駅に急速充電器があります。
          pronunciation: michi no eki ni kyūsoku jūdenki ga arimasu
          meaning: There’s a rapid charger at the roadside station.
        - target: この近くにはありません。
          pronunciation: kono chikaku ni wa arimasen
          meaning: There’s nowhere near here.
  Roads and parking:
    ask-road-to:
      intent: ask_road_to
      target: '{destination}へ行くのは、この道で合っていますか？'
      pronunciation: '{destination} e iku no wa, kono michi de atte imasu ka'
      english: Is this the road to {destination}?
      slots: {destination: destination}
      responses:
        - target: はい、このまま進んでください。
          pronunciation: hai, kono mama susunde kudasai
          meaning: Yes, carry on this way.
        - target: 逆方向ですよ。
          pronunciation: gyakuhōkō desu yo
          meaning: You’re going the wrong way.
    ask-toll-payment:
      intent: ask_toll_payment
      target: 通行料はどうやって払えばいいですか？
      pronunciation: tsūkōryō wa dō yatte haraeba ii desu ka
      english: How do I pay the toll?
      responses:
        - target: 入口で券を取って、出口で払います。
          pronunciation: iriguchi de ken o totte, deguchi de haraimasu
          audioText: いりぐちで券を取って、でぐちで払います。
          meaning: Take a ticket as you enter and pay at the exit.
        - target: ここはETC専用です。
          pronunciation: koko wa ītīshī sen’yō desu
          meaning: This gate is for ETC cards only.
    ask-restricted-zone:
      intent: ask_restricted_zone
      target: 中心部に車で入れますか？
      pronunciation: chūshinbu ni kuruma de hairemasu ka
      audioText: 中心部に車でハイレますか？
      english: Am I allowed to drive into the centre?
      responses:
        - target: はい、ただ一方通行が多いです。
          pronunciation: hai, tada ippō tsūkō ga ōi desu
          meaning: Yes, but there are many one-way streets.
        - target: 今日は交通規制で入れません。
          pronunciation: kyō wa kōtsū kisei de hairemasen
          audioText: きょうは交通規制でハイレません。
          meaning: It’s closed to traffic today.
    ask-chains:
      intent: ask_snow_chains
      target: この先はチェーンが必要ですか？
      pronunciation: kono saki wa chēn ga hitsuyō desu ka
      english: Do I need snow chains further on?
      responses:
        - target: 冬用タイヤなら通れます。
          pronunciation: fuyuyō taiya nara tōremasu
          audioText: 冬用タイヤならとおれます。
          meaning: You can get through on winter tyres.
        - target: 雪で通行止めです。
          pronunciation: yuki de tsūkōdome desu
          meaning: The road is closed by snow.
    ask-park-here:
      intent: ask_park_here
      target: ここに駐車してもいいですか？
      pronunciation: koko ni chūsha shite mo ii desu ka
      english: Can I park here?
      responses:
        - target: はい、白い枠の中にどうぞ。
          pronunciation: hai, shiroi waku no naka ni dōzo
          meaning: Yes, inside the white lines.
        - target: ここは月極なので、止められません。
          pronunciation: koko wa tsukigime na node, tomeraremasen
          audioText: ここはつきぎめなので、とめられません。
          meaning: No, these are monthly rented spaces.
    ask-parking-payment:
      intent: ask_parking_payment
      target: 駐車料金はどこで払いますか？
      pronunciation: chūsha ryōkin wa doko de haraimasu ka
      english: Where do I pay for parking?
      responses:
        - target: 出る前に、精算機で駐車位置の番号を押してください。
          pronunciation: deru mae ni, seisanki de chūsha ichi no bangō o oshite kudasai
          meaning: Before leaving, enter your bay number at the machine.
        - target: 出口のゲートで払えます。
          pronunciation: deguchi no gēto de haraemasu
          audioText: でぐちのゲートで払えます。
          meaning: You can pay at the exit barrier.
    ask-disabled-parking:
      intent: ask_disabled_parking
      target: 車椅子用の駐車スペースはありますか？
      pronunciation: kurumaisuyō no chūsha supēsu wa arimasu ka
      audioText: くるまいす用の駐車スペースはありますか？
      english: Is there a disabled parking space?
      responses:
        - target: 入口のすぐ横です。
          pronunciation: iriguchi no sugu yoko desu
          audioText: いりぐちのすぐ横です。
          meaning: Right beside the entrance.
        - target: ありませんが、広い場所へご案内します。
          pronunciation: arimasen ga, hiroi basho e goannai shimasu
          meaning: No, but I’ll show you to a wide space.
    ask-road-open:
      intent: ask_road_open
      target: この道は通れますか？
      pronunciation: kono michi wa tōremasu ka
      english: Is the road open?
      responses:
        - target: はい、通れます。
          pronunciation: hai, tōremasu
          meaning: Yes, it’s open.
        - target: この先は通行止めです。
          pronunciation: kono saki wa tsūkōdome desu
          meaning: It’s closed further on.
    ask-move-car:
      intent: ask_move_car
      target: 出られないので、車を動かしていただけますか？
      pronunciation: derarenai node, kuruma o ugokashite itadakemasu ka
      english: Could you move your car? I can’t get out.
      responses:
        - target: すみません、すぐ動かします。
          pronunciation: sumimasen, sugu ugokashimasu
          meaning: Sorry, I’ll move it right away.
        - target: 私の車ではありません。
          pronunciation: watashi no kuruma de wa arimasen
          meaning: It isn’t my car.
  Breakdowns and accidents:
    where-are-you:
      speakerRole: staff
      target: 今、車はどちらにありますか？
      pronunciation: ima, kuruma wa dochira ni arimasu ka
      english: Where is the car now?
      responses:
        - target: '{place}の近くです。'
          pronunciation: '{place} no chikaku desu'
          meaning: Near {place}.
          slots: {place: place}
        - target: 高速道路の路肩です。
          pronunciation: kōsoku dōro no rokata desu
          meaning: On the motorway hard shoulder.
        - target: 位置情報を送ります。
          pronunciation: ichi jōhō o okurimasu
          meaning: I’ll send my location.
    report-breakdown:
      intent: report_breakdown
      target: 車が故障しました。
      pronunciation: kuruma ga koshō shimashita
      english: My car has broken down.
      responses:
        - target: ロードサービスを呼びます。
          pronunciation: rōdo sābisu o yobimasu
          meaning: I’ll call roadside assistance.
        - target: 車から離れて、安全な所で待ってください。
          pronunciation: kuruma kara hanarete, anzen na tokoro de matte kudasai
          meaning: Move away from the car and wait somewhere safe.
    report-flat-tyre:
      intent: report_flat_tyre
      target: タイヤがパンクしました。
      pronunciation: taiya ga panku shimashita
      english: I have a flat tyre.
      responses:
        - target: スペアタイヤはありますか？
          pronunciation: supea taiya wa arimasu ka
          meaning: Do you have a spare?
          answers:
            - target: はい、あります。
              pronunciation: hai, arimasu
              english: Yes, I do.
            - target: いいえ、ありません。
              pronunciation: iie, arimasen
              english: No, I don’t.
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
        - target: ここで修理できますよ。
          pronunciation: koko de shūri dekimasu yo
          meaning: We can repair it here.
    report-flat-battery:
      intent: report_flat_battery
      target: 車のバッテリーが上がりました。
      pronunciation: kuruma no batterī ga agarimashita
      english: The car battery is flat.
      responses:
        - target: ケーブルをつないでみましょう。
          pronunciation: kēburu o tsunaide mimashō
          meaning: Let’s try jump leads.
        - target: ロードサービスを呼んでください。
          pronunciation: rōdo sābisu o yonde kudasai
          meaning: Please call roadside assistance.
    report-car-part-fault:
      intent: report_car_part_fault
      target: '{car_part}に不具合があります。'
      pronunciation: '{car_part} ni fuguai ga arimasu'
      english: There’s a problem with the {car_part}.
      slots: {car_part: car_part}
      responses:
        - target: 点検しますので、運転しないでください。
          pronunciation: tenken shimasu node, unten shinaide kudasai
          meaning: I’ll check it, so please don’t drive.
        - target: レンタカーですか？
          pronunciation: rentakā desu ka
          meaning: Is it a hire car?
          answers:
            - target: はい、そうです。
              pronunciation: hai, sō desu
              english: Yes, that’s right.
            - target: 自分の車です。
              pronunciation: jibun no kuruma desu
              english: It’s my own car.
    report-wrong-fuel:
      intent: report_wrong_fuel
      target: 違う燃料を入れてしまいました。
      pronunciation: chigau nenryō o irete shimaimashita
      english: I’ve put in the wrong fuel.
      responses:
        - target: エンジンをかけないでください。
          pronunciation: enjin o kakenaide kudasai
          meaning: Don’t start the engine.
        - target: そのあと走りましたか？
          pronunciation: sono ato hashirimashita ka
          meaning: Have you driven it since?
          answers:
            - target: 少し走りました。
              pronunciation: sukoshi hashirimashita
              english: I drove a little.
            - target: エンジンはかけていません。
              pronunciation: enjin wa kakete imasen
              english: I haven’t started the engine.
    report-minor-collision:
      intent: report_minor_collision
      target: 車で事故に遭いました。けが人はいません。
      pronunciation: kuruma de jiko ni aimashita. keganin wa imasen
      english: I’ve had a car accident. Nobody is hurt.
      responses:
        - target: 警察が来るまで、現場で待ってください。
          pronunciation: keisatsu ga kuru made, genba de matte kudasai
          meaning: Wait at the scene until the police come.
        - target: 車は動かせますか？
          pronunciation: kuruma wa ugokasemasu ka
          meaning: Can the car be moved?
          answers:
            - target: はい、動かせます。
              pronunciation: hai, ugokasemasu
              english: Yes, it can.
            - target: 動きません。
              pronunciation: ugokimasen
              english: It won’t move.
    ask-driver-details:
      intent: ask_driver_details
      target: お名前と保険の情報を教えていただけますか？
      pronunciation: onamae to hoken no jōhō o oshiete itadakemasu ka
      english: May I have your name and insurance details?
      responses:
        - target: はい、免許証と保険証券です。
          pronunciation: hai, menkyoshō to hoken shōken desu
          meaning: Yes, here are my licence and policy.
        - target: 警察が来てからにしましょう。
          pronunciation: keisatsu ga kite kara ni shimashō
          meaning: Let’s do that once the police are here.
    report-car-towed:
      intent: report_car_towed
      target: 車がレッカー移動されたようです。
      pronunciation: kuruma ga rekkā idō sareta yō desu
      english: I think my car has been towed away.
      responses:
        - target: ナンバーは分かりますか？
          pronunciation: nanbā wa wakarimasu ka
          meaning: Do you know the registration?
          answers:
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
            - target: この書類に書いてあります。
              pronunciation: kono shorui ni kaite arimasu
              english: It’s on this document.
        - target: 警察署で手続きをしてください。
          pronunciation: keisatsusho de tetsuzuki o shite kudasai
          meaning: You need to deal with it at the police station.
    report-keys-locked-in:
      intent: report_keys_locked_in
      target: 車の中に鍵を閉じ込めてしまいました。
      pronunciation: kuruma no naka ni kagi o tojikomete shimaimashita
      english: I’ve locked the keys in the car.
      responses:
        - target: ロードサービスを呼びます。
          pronunciation: rōdo sābisu o yobimasu
          meaning: I’ll call the breakdown service.
        - target: レンタカー会社に連絡してください。
          pronunciation: rentakā gaisha ni renraku shite kudasai
          meaning: Please contact the hire company.
