note: >-
  Airline and immigration staff usually know some English, but Japanese helps at bus, delivery and domestic desks. Have your passport, the
  address of your first night and any Visit Japan Web code ready. Meat and most fresh fruit may not be brought into the country, so declare
  anything you are unsure about.
sections:
  Border:
    purpose:
      speakerRole: staff
      target: 入国の目的は何ですか？
      pronunciation: nyūkoku no mokuteki wa nan desu ka
      audioText: 入国の目的はなんですか？
      english: What is the purpose of your visit?
      responses:
        - target: 観光です。
          pronunciation: kankō desu
          meaning: Sightseeing.
        - target: 仕事です。
          pronunciation: shigoto desu
          meaning: Business.
    length:
      speakerRole: staff
      target: 何日間滞在しますか？
      pronunciation: nannichikan taizai shimasu ka
      audioText: なんにちかん滞在しますか？
      english: How many days are you staying?
      responses:
        - target: '{duration}です。'
          pronunciation: '{duration} desu'
          meaning: '{duration}.'
          slots: {duration: duration=ten_days}
        - target: 二週間です。
          pronunciation: nishūkan desu
          meaning: Two weeks.
    fingers:
      speakerRole: staff
      target: 両手の人差し指を置いてください。
      pronunciation: ryōte no hitosashiyubi o oite kudasai
      english: Place both index fingers here.
      responses:
        - target: こうですか？
          pronunciation: kō desu ka
          meaning: Like this?
        - target: 眼鏡は外しますか？
          pronunciation: megane wa hazushimasu ka
          meaning: Should I take my glasses off?
    declare:
      speakerRole: staff
      target: 申告するものはありますか？
      pronunciation: shinkoku suru mono wa arimasu ka
      english: Do you have anything to declare?
      responses:
        - target: ありません。
          pronunciation: arimasen
          meaning: No, nothing.
        - target: 食べ物を持っています。
          pronunciation: tabemono o motte imasu
          meaning: I have some food.
    qr:
      target: QRコードはどこにかざせばいいですか？
      pronunciation: kyūāru kōdo wa doko ni kazaseba ii desu ka
      english: Where do I scan my QR code?
      responses:
        - target: あちらの端末でお願いします。
          pronunciation: achira no tanmatsu de onegai shimasu
          meaning: At those kiosks.
        - target: このブースで見せてください。
          pronunciation: kono būsu de misete kudasai
          meaning: Show it at this booth.
    stamp:
      target: パスポートに上陸許可のシールは貼ってありますか？
      pronunciation: pasupōto ni jōriku kyoka no shīru wa hatte arimasu ka
      english: Is the landing sticker in my passport?
      responses:
        - target: はい、このページです。
          pronunciation: hai, kono pēji desu
          meaning: Yes, on this page.
        - target: 今からお貼りします。
          pronunciation: ima kara ohari shimasu
          meaning: I’ll put it in now.
    bring-in:
      target: これは日本に持ち込めますか？
      pronunciation: kore wa nihon ni mochikomemasu ka
      english: Can I bring this into Japan?
      responses:
        - target: これは問題ありません。
          pronunciation: kore wa mondai arimasen
          meaning: This is fine.
        - target: 肉製品は持ち込めません。
          pronunciation: nikuseihin wa mochikomemasen
          meaning: Meat products aren’t allowed in.
    state-trip-purpose:
      intent: state_trip_purpose
      target: 観光で{duration}滞在します。
      pronunciation: kankō de {duration} taizai shimasu
      english: I’m here on holiday for {duration}.
      slots: {duration: duration=one_week}
      responses:
        - target: どちらに泊まりますか？
          pronunciation: dochira ni tomarimasu ka
          meaning: Where are you staying?
          answers:
            - target: '{address}です。'
              pronunciation: '{address} desu'
              english: At {address}.
              slots: {address: address}
            - target: これが予約の確認メールです。
              pronunciation: kore ga yoyaku no kakunin mēru desu
              english: This is my confirmation email.
        - target: 帰りの航空券を見せてください。
          pronunciation: kaeri no kōkūken o misete kudasai
          meaning: Please show me your return ticket.
    state-business-trip:
      intent: state_business_trip
      target: 出張で来ました。
      pronunciation: shutchō de kimashita
      english: I’m here on business.
      responses:
        - target: 滞在期間はどのくらいですか？
          pronunciation: taizai kikan wa dono kurai desu ka
          meaning: How long are you staying?
          answers:
            - target: '{duration}です。'
              pronunciation: '{duration} desu'
              english: For {duration}.
              slots: {duration: duration}
            - target: まだ決めていません。
              pronunciation: mada kimete imasen
              english: I haven’t decided yet.
        - target: 訪問先の会社名を教えてください。
          pronunciation: hōmonsaki no kaishamei o oshiete kudasai
          meaning: Tell me the name of the company you’re visiting.
    ask-border-biometrics:
      intent: ask_border_biometrics
      target: 指紋と顔写真は必要ですか？
      pronunciation: shimon to kaojashin wa hitsuyō desu ka
      audioText: 指紋とかおじゃしんは必要ですか？
      english: Do you need my fingerprints and a photograph?
      responses:
        - target: はい、指を置いて、カメラを見てください。
          pronunciation: hai, yubi o oite, kamera o mite kudasai
          meaning: Yes, place your fingers here and look at the camera.
        - target: 十六歳未満は必要ありません。
          pronunciation: jūrokusai miman wa hitsuyō arimasen
          audioText: じゅうろくさい未満は必要ありません。
          meaning: Not for under-sixteens.
    declare-nothing:
      intent: declare_nothing
      target: 申告するものはありません。
      pronunciation: shinkoku suru mono wa arimasen
      english: I have nothing to declare.
      responses:
        - target: どうぞお進みください。
          pronunciation: dōzo osusumi kudasai
          meaning: Please go through.
        - target: 念のため、荷物を確認します。
          pronunciation: nen no tame, nimotsu o kakunin shimasu
          meaning: I’ll check your luggage to be sure.
    declare-medicines:
      intent: declare_medicines
      target: これは私の薬です。処方箋もあります。
      pronunciation: kore wa watashi no kusuri desu. shohōsen mo arimasu
      english: These are my medicines. I have a prescription.
      responses:
        - target: 確認しました。どうぞ。
          pronunciation: kakunin shimashita. dōzo
          meaning: I’ve checked them. Go ahead.
        - target: 輸入確認証はお持ちですか？
          pronunciation: yunyū kakuninshō wa omochi desu ka
          meaning: Do you have an import certificate?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 持っていません。
              pronunciation: motte imasen
              english: I don’t have one.
  Arriving:
    carousel:
      intent: ask_baggage_belt
      target: この便の荷物はどこに出ますか？
      pronunciation: kono bin no nimotsu wa doko ni demasu ka
      english: Where do the bags from this flight come out?
      responses:
        - target: 三番のターンテーブルです。
          pronunciation: sanban no tāntēburu desu
          meaning: On carousel three.
        - target: もう横に下ろしてあります。
          pronunciation: mō yoko ni oroshite arimasu
          meaning: They’ve been set down beside the belt.
    atm:
      target: 海外のカードが使えるATMはどこですか？
      pronunciation: kaigai no kādo ga tsukaeru ētīemu wa doko desu ka
      english: Where’s a cash machine that takes foreign cards?
      responses:
        - target: 到着ロビーの端です。
          pronunciation: tōchaku robī no hashi desu
          audioText: 到着ロビーのハシです。
          meaning: At the end of the arrivals hall.
        - target: コンビニの中にございます。
          pronunciation: konbini no naka ni gozaimasu
          meaning: Inside the convenience store.
    exchange:
      target: '{currency}を円に両替したいです。'
      pronunciation: '{currency} o en ni ryōgae shitai desu'
      english: I’d like to change {currency} into yen.
      slots: {currency: currency}
      responses:
        - target: こちらの用紙にご記入ください。
          pronunciation: kochira no yōshi ni gokinyū kudasai
          meaning: Please fill in this form.
        - target: 硬貨はお取り扱いできません。
          pronunciation: kōka wa otoriatsukai dekimasen
          meaning: We can’t take coins.
    sim:
      target: データ用のシムカードはありますか？
      pronunciation: dētayō no shimu kādo wa arimasu ka
      english: Do you have a data SIM card?
      responses:
        - target: 何日ご利用ですか？
          pronunciation: nannichi goriyō desu ka
          audioText: なんにちご利用ですか？
          meaning: For how many days?
          answers:
            - target: '{duration}です。'
              pronunciation: '{duration} desu'
              english: For {duration}.
              slots: {duration: duration}
            - target: まだ決めていません。
              pronunciation: mada kimete imasen
              english: I haven’t decided yet.
        - target: 隣の自動販売機で買えます。
          pronunciation: tonari no jidō hanbaiki de kaemasu
          meaning: You can get one from the vending machine beside us.
    router:
      target: 予約したワイファイを受け取りに来ました。
      pronunciation: yoyaku shita waifai o uketori ni kimashita
      english: I’ve come to collect the Wi-Fi router I booked.
      responses:
        - target: 予約番号をお願いします。
          pronunciation: yoyaku bangō o onegai shimasu
          meaning: Your booking number, please.
        - target: その会社は別のカウンターです。
          pronunciation: sono kaisha wa betsu no kauntā desu
          meaning: That company has a different desk.
    delivery:
      intent: ask_luggage_delivery
      target: 荷物をホテルまで配送できますか？
      pronunciation: nimotsu o hoteru made haisō dekimasu ka
      english: Can you deliver my luggage to my hotel?
      responses:
        - target: 今夜には届きます。
          pronunciation: kon’ya ni wa todokimasu
          meaning: It’ll be there tonight.
        - target: お届けは明日になります。
          pronunciation: otodoke wa ashita ni narimasu
          meaning: It would arrive tomorrow.
    city-bus:
      answerInput: number
      target: 市内行きのバスはどこから出ますか？
      pronunciation: shinai yuki no basu wa doko kara demasu ka
      audioText: 市内ゆきのバスはどこから出ますか？
      english: Where does the bus to the city leave from?
      responses:
        - target: 外の五番乗り場です。
          pronunciation: soto no goban noriba desu
          audioText: 外の五番のりばです。
          meaning: Stand five, outside.
        - target: 本日の運行は終了しました。
          pronunciation: honjitsu no unkō wa shūryō shimashita
          meaning: The last one has gone for today.
    hire-car:
      target: レンタカーの受付はどこですか？
      pronunciation: rentakā no uketsuke wa doko desu ka
      english: Where is the car hire desk?
      responses:
        - target: 送迎バスで営業所へ行きます。
          pronunciation: sōgei basu de eigyōsho e ikimasu
          meaning: A shuttle takes you to the office.
        - target: こちらです。国際免許証はお持ちですか？
          pronunciation: kochira desu. kokusai menkyoshō wa omochi desu ka
          meaning: Here. Do you have an international driving permit?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 持っていません。
              pronunciation: motte imasen
              english: I don’t have one.
    ask-way-into-town:
      intent: ask_way_into_town
      target: 市内へはどう行けばいいですか？
      pronunciation: shinai e wa dō ikeba ii desu ka
      english: How do I get into town?
      responses:
        - target: 電車が一番早いです。
          pronunciation: densha ga ichiban hayai desu
          audioText: 電車がいちばん早いです。
          meaning: The train is quickest.
        - target: どちらまで行かれますか？
          pronunciation: dochira made ikaremasu ka
          meaning: Where are you going?
          answers:
            - target: '{place}までです。'
              pronunciation: '{place} made desu'
              english: To {place}.
              slots: {place: place=hotel}
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
  Checking in:
    terminal:
      answerInput: number
      target: この便はどのターミナルですか？
      pronunciation: kono bin wa dono tāminaru desu ka
      english: Which terminal is this flight from?
      responses:
        - target: こちらで合っています。
          pronunciation: kochira de atte imasu
          meaning: You’re in the right one.
        - target: 第二です。連絡バスをご利用ください。
          pronunciation: daini desu. renraku basu o goriyō kudasai
          meaning: Terminal two. Take the shuttle bus.
    desk-open:
      answerInput: time
      target: 搭乗手続きは何時からですか？
      pronunciation: tōjō tetsuzuki wa nanji kara desu ka
      audioText: 搭乗手続きはなんじからですか？
      english: When does check-in open?
      responses:
        - target: 出発の三時間前からです。
          pronunciation: shuppatsu no sanjikan mae kara desu
          meaning: Three hours before departure.
        - target: 機械ならもうできます。
          pronunciation: kikai nara mō dekimasu
          meaning: You can already use the machines.
    aisle:
      target: 通路側の席に変えられますか？
      pronunciation: tsūrogawa no seki ni kaeraremasu ka
      english: Can I change to an aisle seat?
      responses:
        - target: 後方でしたらございます。
          pronunciation: kōhō deshitara gozaimasu
          meaning: There’s one towards the back.
        - target: 本日は満席でございます。
          pronunciation: honjitsu wa manseki de gozaimasu
          meaning: The flight is full today.
    assistance:
      target: 搭乗口まで車椅子をお願いできますか？
      pronunciation: tōjōguchi made kurumaisu o onegai dekimasu ka
      audioText: とうじょうぐちまで車椅子をお願いできますか？
      english: Could I have a wheelchair to the gate?
      responses:
        - target: 係員が参ります。
          pronunciation: kakariin ga mairimasu
          meaning: Someone will come for you.
        - target: 階段の上り下りはできますか？
          pronunciation: kaidan no noboriori wa dekimasu ka
          audioText: 階段ののぼりおりはできますか？
          meaning: Can you manage stairs?
          answers:
            - target: ゆっくりならできます。
              pronunciation: yukkuri nara dekimasu
              english: I can if I go slowly.
            - target: 階段は無理です。
              pronunciation: kaidan wa muri desu
              english: I can’t manage stairs.
    tax-free:
      target: 免税品の手続きはどこですればいいですか？
      pronunciation: menzeihin no tetsuzuki wa doko de sureba ii desu ka
      english: Where do I deal with my tax-free purchases?
      responses:
        - target: あちらの端末にパスポートをかざしてください。
          pronunciation: achira no tanmatsu ni pasupōto o kazashite kudasai
          meaning: Scan your passport at that kiosk.
        - target: 荷物を預ける前にお願いします。
          pronunciation: nimotsu o azukeru mae ni onegai shimasu
          meaning: Please do it before checking in your bags.
    ask-check-in-desk:
      intent: ask_check_in_desk
      target: チェックインはどこですればいいですか？
      pronunciation: chekkuin wa doko de sureba ii desu ka
      english: Where do I check in?
      responses:
        - target: 三階の出発ロビーです。
          pronunciation: sangai no shuppatsu robī desu
          audioText: さんがいの出発ロビーです。
          meaning: In the departure hall on level three.
        - target: 国内線ですか、国際線ですか？
          pronunciation: kokunaisen desu ka, kokusaisen desu ka
          meaning: Domestic or international?
          answers:
            - target: 国内線です。
              pronunciation: kokunaisen desu
              english: Domestic.
            - target: 国際線です。
              pronunciation: kokusaisen desu
              english: International.
    ask-seats-together:
      intent: ask_seats_together
      target: 隣同士の席にできますか？
      pronunciation: tonari dōshi no seki ni dekimasu ka
      english: Can we sit together?
      responses:
        - target: はい、並びでお取りしました。
          pronunciation: hai, narabi de otori shimashita
          meaning: Yes, I’ve put you side by side.
        - target: あいにく離れたお席しかございません。
          pronunciation: ainiku hanareta oseki shika gozaimasen
          meaning: I’m afraid there are only separate seats.
    state-special-assistance:
      intent: state_special_assistance
      target: 車椅子のサポートを予約しています。
      pronunciation: kurumaisu no sapōto o yoyaku shite imasu
      audioText: くるまいすのサポートを予約しています。
      english: I’ve booked wheelchair assistance.
      responses:
        - target: 承っております。係員が参ります。
          pronunciation: uketamawatte orimasu. kakariin ga mairimasu
          meaning: We have your request. Someone will come for you.
        - target: お名前を伺えますか？
          pronunciation: onamae o ukagaemasu ka
          meaning: May I have your name?
          answers:
            - target: '{name}です。'
              pronunciation: '{name} desu'
              english: It’s {name}.
              slots: {name: name}
            - target: これが予約の確認メールです。
              pronunciation: kore ga yoyaku no kakunin mēru desu
              english: This is my confirmation email.
  Bags:
    bags:
      speakerRole: staff
      target: お預けのお荷物はございますか？
      pronunciation: oazuke no onimotsu wa gozaimasu ka
      english: Are you checking in any bags?
      responses:
        - target: これ一つです。
          pronunciation: kore hitotsu desu
          meaning: Just this one.
        - target: 手荷物だけです。
          pronunciation: tenimotsu dake desu
          meaning: Only hand luggage.
        - target: '{bags}あります。'
          pronunciation: '{bags} arimasu'
          meaning: I have {bags}.
          slots: {bags: bags}
    batteries:
      speakerRole: staff
      target: モバイルバッテリーやライターは入っていませんか？
      pronunciation: mobairu batterī ya raitā wa haitte imasen ka
      english: Are there any power banks or lighters inside?
      responses:
        - target: 入っていません。
          pronunciation: haitte imasen
          meaning: There are none.
        - target: 入っています。今出します。
          pronunciation: haitte imasu. ima dashimasu
          meaning: There are. I’ll take them out.
    overweight:
      target: 重量オーバーですか？
      pronunciation: jūryō ōbā desu ka
      english: Is it overweight?
      responses:
        - target: 範囲内です。
          pronunciation: han’inai desu
          meaning: It’s within the limit.
        - target: 二キロ超えております。
          pronunciation: nikiro koete orimasu
          meaning: It’s two kilos over.
    fragile:
      target: 割れ物が入っています。
      pronunciation: waremono ga haitte imasu
      english: There’s something fragile inside.
      responses:
        - target: 取扱注意のタグを付けます。
          pronunciation: toriatsukai chūi no tagu o tsukemasu
          meaning: I’ll put a fragile tag on it.
        - target: こちらにご署名をお願いします。
          pronunciation: kochira ni goshomei o onegai shimasu
          meaning: Please sign here.
    through:
      target: 荷物は最終目的地まで行きますか？
      pronunciation: nimotsu wa saishū mokutekichi made ikimasu ka
      english: Is my bag checked all the way through?
      responses:
        - target: はい、最後までお預かりします。
          pronunciation: hai, saigo made oazukari shimasu
          meaning: Yes, to your final destination.
        - target: 乗り継ぎの際に一度お受け取りください。
          pronunciation: noritsugi no sai ni ichido ouketori kudasai
          meaning: You need to collect it when you change.
    skis:
      target: スキー板はどこで預ければいいですか？
      pronunciation: sukī ita wa doko de azukereba ii desu ka
      audioText: スキーいたはどこで預ければいいですか？
      english: Where do I check in skis?
      responses:
        - target: 大型手荷物のカウンターです。
          pronunciation: ōgata tenimotsu no kauntā desu
          meaning: At the oversized baggage desk.
        - target: こちらで長さを測ります。
          pronunciation: kochira de nagasa o hakarimasu
          meaning: I’ll measure them here.
    check-in-bags:
      intent: check_in_bags
      target: 預ける荷物は{bags}です。
      pronunciation: azukeru nimotsu wa {bags} desu
      english: I have {bags} to check in.
      slots: {bags: bags}
      responses:
        - target: こちらに載せてください。
          pronunciation: kochira ni nosete kudasai
          meaning: Put your luggage on here, please.
        - target: 追加料金がかかります。
          pronunciation: tsuika ryōkin ga kakarimasu
          meaning: There’s an extra charge.
    ask-cabin-bag:
      intent: ask_cabin_bag
      target: これは機内に持ち込めますか？
      pronunciation: kore wa kinai ni mochikomemasu ka
      english: Can I take this in the cabin?
      responses:
        - target: はい、お持ち込みいただけます。
          pronunciation: hai, omochikomi itadakemasu
          meaning: Yes, you can.
        - target: こちらはお預けください。
          pronunciation: kochira wa oazuke kudasai
          meaning: This needs to be checked in.
    ask-pushchair-to-gate:
      intent: ask_pushchair_to_gate
      target: ベビーカーは飛行機の入口まで使えますか？
      pronunciation: bebīkā wa hikōki no iriguchi made tsukaemasu ka
      audioText: ベビーカーは飛行機のいりぐちまで使えますか？
      english: Can I keep the pushchair up to the plane?
      responses:
        - target: はい、そこでお預かりします。
          pronunciation: hai, soko de oazukari shimasu
          meaning: Yes, we’ll take it from you there.
        - target: ここでお預かりして、空港のものをお貸しします。
          pronunciation: koko de oazukari shite, kūkō no mono o okashi shimasu
          meaning: We’ll check it in here and lend you an airport one.
    report-wheelchair-damage:
      intent: report_wheelchair_damage
      target: 預けた車椅子が壊れています。
      pronunciation: azuketa kurumaisu ga kowarete imasu
      english: The wheelchair I checked in has been damaged.
      responses:
        - target: 申し訳ありません。破損の報告書を作成します。
          pronunciation: mōshiwake arimasen. hason no hōkokusho o sakusei shimasu
          meaning: I’m very sorry. I’ll make out a damage report.
        - target: 代わりの車椅子をご用意します。
          pronunciation: kawari no kurumaisu o goyōi shimasu
          meaning: We’ll provide a replacement wheelchair.
    report-missing-pushchair:
      intent: report_missing_pushchair
      target: 預けたベビーカーが出てきません。
      pronunciation: azuketa bebīkā ga dete kimasen
      english: Our pushchair hasn’t arrived.
      responses:
        - target: 大型手荷物の受け取り場所をご確認ください。
          pronunciation: ōgata tenimotsu no uketori basho o gokakunin kudasai
          meaning: Please check the oversized baggage point.
        - target: お調べします。手荷物の引換証を見せてください。
          pronunciation: oshirabe shimasu. tenimotsu no hikikaeshō o misete kudasai
          meaning: I’ll look into it. Please show me your baggage receipt.
  Security and boarding:
    laptop:
      target: パソコンは出しますか？
      pronunciation: pasokon wa dashimasu ka
      english: Do I take out my laptop?
      responses:
        - target: トレーに出してください。
          pronunciation: torē ni dashite kudasai
          meaning: Put it in a tray, please.
        - target: 入れたままで結構です。
          pronunciation: ireta mama de kekkō desu
          meaning: You can leave it in.
    open-bag:
      speakerRole: staff
      target: かばんの中を確認してもよろしいですか？
      pronunciation: kaban no naka o kakunin shite mo yoroshii desu ka
      english: May I look inside your bag?
      responses:
        - target: はい、開けます。
          pronunciation: hai, akemasu
          meaning: Yes, I’ll open it.
        - target: 何か問題がありますか？
          pronunciation: nanika mondai ga arimasu ka
          audioText: なにか問題がありますか？
          meaning: Is there a problem?
    drink:
      target: この飲み物は機内に持ち込めますか？
      pronunciation: kono nomimono wa kinai ni mochikomemasu ka
      english: Can I take this drink on board?
      responses:
        - target: 国内線なら大丈夫です。
          pronunciation: kokunaisen nara daijōbu desu
          meaning: It’s fine on a domestic flight.
        - target: 国際線は持ち込めません。
          pronunciation: kokusaisen wa mochikomemasen
          meaning: Not on an international flight.
    pacemaker:
      intent: declare_pacemaker
      target: ペースメーカーを使っています。
      pronunciation: pēsumēkā o tsukatte imasu
      english: I have a pacemaker.
      responses:
        - target: 横からお通りください。
          pronunciation: yoko kara otōri kudasai
          meaning: Come round the side, please.
        - target: 手で検査させていただきます。
          pronunciation: te de kensa sasete itadakimasu
          meaning: We’ll check you by hand.
    gate:
      answerInput: number
      target: 搭乗口まで歩いて何分ですか？
      pronunciation: tōjōguchi made aruite nanpun desu ka
      audioText: とうじょうぐちまで歩いてなんぷんですか？
      english: How long is the walk to the gate?
      responses:
        - target: 十分ほどです。
          pronunciation: juppun hodo desu
          audioText: じゅっぷんほどです。
          meaning: About ten minutes.
        - target: すぐそこです。
          pronunciation: sugu soko desu
          meaning: It’s just there.
    boarding:
      target: もう搭乗は始まっていますか？
      pronunciation: mō tōjō wa hajimatte imasu ka
      english: Has boarding started?
      responses:
        - target: まもなくご案内します。
          pronunciation: mamonaku goannai shimasu
          meaning: We’ll be calling you shortly.
        - target: 最終案内中です。お急ぎください。
          pronunciation: saishū annaichū desu. oisogi kudasai
          meaning: It’s the final call. Please hurry.
    nursing:
      target: 授乳室はどこですか？
      pronunciation: junyūshitsu wa doko desu ka
      english: Where is the baby-feeding room?
      responses:
        - target: お手洗いの隣です。
          pronunciation: otearai no tonari desu
          meaning: Next to the toilets.
        - target: 保安検査のあとにもございます。
          pronunciation: hoan kensa no ato ni mo gozaimasu
          meaning: There’s also one after security.
    ask-gate:
      intent: ask_gate
      target: この便の搭乗口は何番ですか？
      pronunciation: kono bin no tōjōguchi wa nanban desu ka
      audioText: このびんの搭乗口はなんばんですか？
      english: Which gate is my flight?
      responses:
        - target: 二十三番です。
          pronunciation: nijūsanban desu
          audioText: にじゅうさんばんです。
          meaning: Gate twenty-three.
        - target: まだ決まっておりません。
          pronunciation: mada kimatte orimasen
          meaning: It hasn’t been decided yet.
    ask-go-ahead:
      intent: ask_go_ahead
      target: もうすぐ出発なので、先に行かせてもらえますか？
      pronunciation: mō sugu shuppatsu na node, saki ni ikasete moraemasu ka
      english: My flight leaves soon. May I go ahead?
      responses:
        - target: どうぞ、お先に。
          pronunciation: dōzo, osaki ni
          meaning: Please, go ahead.
        - target: 係員に言ってみてください。
          pronunciation: kakariin ni itte mite kudasai
          meaning: Try asking the staff.
  Problems:
    delayed:
      answerInput: number
      target: 出発はどのくらい遅れますか？
      pronunciation: shuppatsu wa dono kurai okuremasu ka
      english: How long is the departure delayed?
      responses:
        - target: 一時間の見込みです。
          pronunciation: ichijikan no mikomi desu
          meaning: We expect an hour.
        - target: ただいま天候を調査中です。
          pronunciation: tadaima tenkō o chōsachū desu
          meaning: We’re still assessing the weather.
    cancelled:
      intent: report_flight_cancelled
      target: 欠航になりました。振り替えできますか？
      pronunciation: kekkō ni narimashita. furikae dekimasu ka
      english: My flight is cancelled. Can you rebook me?
      responses:
        - target: 明日の朝の便をお取りします。
          pronunciation: ashita no asa no bin o otori shimasu
          meaning: I’ll put you on tomorrow morning’s flight.
        - target: 空席待ちになります。
          pronunciation: kūsekimachi ni narimasu
          meaning: You’d be on standby.
    connection:
      target: 乗り継ぎに間に合いますか？
      pronunciation: noritsugi ni ma ni aimasu ka
      english: Will I make my connection?
      responses:
        - target: 優先レーンへご案内します。
          pronunciation: yūsen rēn e goannai shimasu
          meaning: I’ll take you to the priority lane.
        - target: 難しいので、次の便に変更します。
          pronunciation: muzukashii node, tsugi no bin ni henkō shimasu
          meaning: It’s unlikely, so I’ll move you to the next flight.
    bag-missing:
      intent: report_lost_luggage
      target: 預けた荷物が出てきません。
      pronunciation: azuketa nimotsu ga dete kimasen
      english: My bag hasn’t come out.
      responses:
        - target: 引換証を拝見します。
          pronunciation: hikikaeshō o haiken shimasu
          audioText: ひきかえしょうを拝見します。
          meaning: May I see your baggage receipt?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 見つかりません。
              pronunciation: mitsukarimasen
              english: I can’t find it.
        - target: 見つかり次第、ホテルへお送りします。
          pronunciation: mitsukari shidai, hoteru e ookuri shimasu
          meaning: We’ll send it to your hotel once it’s found.
    bag-damaged:
      intent: report_damaged_luggage
      target: スーツケースが壊れています。
      pronunciation: sūtsukēsu ga kowarete imasu
      english: My suitcase is damaged.
      responses:
        - target: 破損の証明書をお出しします。
          pronunciation: hason no shōmeisho o odashi shimasu
          meaning: I’ll issue a damage report.
        - target: どの部分でしょうか？
          pronunciation: dono bubun deshō ka
          meaning: Which part?
          answers:
            - target: キャスターです。
              pronunciation: kyasutā desu
              english: The wheel.
            - target: 持ち手です。
              pronunciation: mochite desu
              english: The handle.
            - target: ここです。
              pronunciation: koko desu
              english: Here.
    left-on-plane:
      target: 機内に{small_belonging}を忘れました。
      pronunciation: kinai ni {small_belonging} o wasuremashita
      english: I left my {small_belonging} on the plane.
      slots: {small_belonging: small_belonging=phone}
      responses:
        - target: 座席番号は分かりますか？
          pronunciation: zaseki bangō wa wakarimasu ka
          meaning: Do you know your seat number?
          answers:
            - target: はい、この搭乗券に書いてあります。
              pronunciation: hai, kono tōjōken ni kaite arimasu
              english: Yes, it’s on this boarding pass.
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
        - target: 探してまいります。
          pronunciation: sagashite mairimasu
          meaning: I’ll go and look.
    certificate:
      target: 保険用に遅延証明書をください。
      pronunciation: hoken’yō ni chien shōmeisho o kudasai
      english: I need proof of the delay for my insurance.
      responses:
        - target: ただいま発行いたします。
          pronunciation: tadaima hakkō itashimasu
          meaning: I’ll issue it now.
        - target: ホームページから取得できます。
          pronunciation: hōmupēji kara shutoku dekimasu
          meaning: You can get it from our website.
    overnight:
      target: 朝まで空港の中にいられますか？
      pronunciation: asa made kūkō no naka ni iraremasu ka
      english: Can I stay in the airport until morning?
      responses:
        - target: ロビーでお待ちいただけます。
          pronunciation: robī de omachi itadakemasu
          meaning: You can wait in the hall.
        - target: 夜間は閉館いたします。
          pronunciation: yakan wa heikan itashimasu
          meaning: The building closes at night.
    ask-flight-delayed:
      intent: ask_flight_delayed
      target: この便は遅れていますか？
      pronunciation: kono bin wa okurete imasu ka
      audioText: このびんは遅れていますか？
      english: Is the flight delayed?
      responses:
        - target: 定刻どおりです。
          pronunciation: teikokudōri desu
          meaning: It’s on time.
        - target: 出発は四時半に変更になりました。
          pronunciation: shuppatsu wa yojihan ni henkō ni narimashita
          audioText: 出発はよじ半に変更になりました。
          meaning: It now leaves at half past four.
    report-missed-flight:
      intent: report_missed_flight
      target: 飛行機に乗り遅れました。
      pronunciation: hikōki ni noriokuremashita
      english: I’ve missed my flight.
      responses:
        - target: 次の便の空席をお調べします。
          pronunciation: tsugi no bin no kūseki o oshirabe shimasu
          audioText: 次のびんの空席をお調べします。
          meaning: I’ll check for seats on the next flight.
        - target: 航空券の買い直しが必要です。
          pronunciation: kōkūken no kainaoshi ga hitsuyō desu
          meaning: You’ll need to buy a new ticket.
    ask-delay-vouchers:
      intent: ask_delay_vouchers
      target: 食事とホテルは用意してもらえますか？
      pronunciation: shokuji to hoteru wa yōi shite moraemasu ka
      english: Will you provide meals and a hotel?
      responses:
        - target: はい、こちらで手配いたします。
          pronunciation: hai, kochira de tehai itashimasu
          meaning: Yes, we’ll arrange them.
        - target: 天候が理由の場合は、お客様のご負担です。
          pronunciation: tenkō ga riyū no baai wa, okyakusama no gofutan desu
          meaning: When the weather is the cause, you pay for them yourself.
    ask-rebooking:
      intent: ask_rebooking
      target: 次の便に振り替えてもらえますか？
      pronunciation: tsugi no bin ni furikaete moraemasu ka
      audioText: 次のびんに振り替えてもらえますか？
      english: Can you put me on the next flight?
      responses:
        - target: はい、お席をお取りします。
          pronunciation: hai, oseki o otori shimasu
          meaning: Yes, I’ll book you a seat.
        - target: 本日はすべて満席です。
          pronunciation: honjitsu wa subete manseki desu
          meaning: Everything is full today.
