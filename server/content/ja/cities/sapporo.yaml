name: Sapporo
localName: 札幌
countryCode: JP
position: [43.0618, 141.3545]
radiusKm: 25
venues:
  sapporo-station:
    name: Sapporo Station
    localName: 札幌駅
    scenario: train_station
    position: [43.0686, 141.3508]
    matchRadiusM: 220
    note: >-
      Trains leave here for all of Hokkaido, and most expresses are reserved seats only. Snow can stop services, so leave slack before a
      flight. An underground walkway runs south to Ōdōri.
    phrases:
      airport:
        target: 快速エアポートの指定席をお願いします。
        pronunciation: kaisoku eapōto no shiteiseki o onegai shimasu
        english: A reserved seat on the Airport rapid, please.
        responses:
          - target: 四号車のユーシートです。
            pronunciation: yongōsha no yū shīto desu
            meaning: That’s a u-Seat in coach four.
          - target: 次は満席ですが、自由席には乗れます。
            pronunciation: tsugi wa manseki desu ga, jiyūseki ni wa noremasu
            meaning: The next is full, but you can ride unreserved.
      otaru:
        target: 小樽へ行く時、海はどちら側ですか？
        pronunciation: otaru e iku toki, umi wa dochiragawa desu ka
        audioText: オタルへ行く時、海はどちら側ですか？
        english: Which side is the sea on the way to Otaru?
        responses:
          - target: 進行方向の右側です。
            pronunciation: shinkō hōkō no migigawa desu
            meaning: On the right as you travel.
          - target: 右です。銭函から見えますよ。
            pronunciation: migi desu. zenibako kara miemasu yo
            audioText: 右です。ぜにばこから見えますよ。
            meaning: The right. You’ll see it from Zenibako.
      snow:
        target: 大雪で旭川行きは運休ですか？
        pronunciation: ōyuki de asahikawa yuki wa unkyū desu ka
        audioText: 大雪であさひかわゆきは運休ですか？
        english: Has the snow cancelled trains to Asahikawa?
        responses:
          - target: 除雪のため、昼まで運休です。
            pronunciation: josetsu no tame, hiru made unkyū desu
            meaning: They’re off until noon for snow clearing.
          - target: 遅れていますが、動いています。
            pronunciation: okurete imasu ga, ugoite imasu
            meaning: They’re late, but running.
      walkway:
        target: 外に出ずに大通まで行けますか？
        pronunciation: soto ni dezu ni ōdōri made ikemasu ka
        audioText: 外に出ずにおおどおりまで行けますか？
        english: Can I reach Ōdōri without going outside?
        responses:
          - target: 地下歩行空間で十五分です。
            pronunciation: chika hokō kūkan de jūgofun desu
            audioText: 地下歩行空間でじゅうごふんです。
            meaning: It’s fifteen minutes by the underground walkway.
          - target: はい、すすきのまでつながっています。
            pronunciation: hai, susukino made tsunagatte imasu
            meaning: Yes, it goes on as far as Susukino.
  new-chitose-airport:
    name: New Chitose Airport
    localName: 新千歳空港
    scenario: airport
    position: [42.7876, 141.681]
    matchRadiusM: 1500
    note: >-
      Hokkaido’s main airport is about forty minutes from Sapporo by train. The domestic terminal has the shops, a ramen street and even a
      hot spring, so explore before security.
    phrases:
      niseko:
        target: ニセコ行きのスキーバスの受付はどこですか？
        pronunciation: niseko yuki no sukī basu no uketsuke wa doko desu ka
        audioText: ニセコゆきのスキーバスの受付はどこですか？
        english: Where is the desk for the ski bus to Niseko?
        responses:
          - target: 国内線の到着ロビーです。
            pronunciation: kokunaisen no tōchaku robī desu
            meaning: In domestic arrivals.
          - target: ご予約はありますか？今日は満席です。
            pronunciation: goyoyaku wa arimasu ka. kyō wa manseki desu
            meaning: Have you booked? It’s full today.
      onsen:
        target: 空港の温泉で朝まで過ごせますか？
        pronunciation: kūkō no onsen de asa made sugosemasu ka
        english: Can I spend the night at the airport hot spring?
        responses:
          - target: 深夜料金で休憩室を使えます。
            pronunciation: shin’ya ryōkin de kyūkeishitsu o tsukaemasu
            meaning: You can use the lounge for a night supplement.
          - target: 欠航が多く、今夜は満員です。
            pronunciation: kekkō ga ōku, kon’ya wa man’in desu
            meaning: It’s full tonight, with all the cancellations.
      chocolate:
        target: 生チョコは長いフライトでも溶けませんか？
        pronunciation: nama choko wa nagai furaito de mo tokemasen ka
        audioText: なまチョコは長いフライトでも溶けませんか？
        english: Will the fresh chocolate survive a long flight?
        responses:
          - target: 保冷バッグで八時間ほどです。
            pronunciation: horei baggu de hachijikan hodo desu
            meaning: About eight hours in a cool bag.
          - target: 長旅なら板チョコが安心です。
            pronunciation: nagatabi nara itachoko ga anshin desu
            meaning: Bars are safer for a long journey.
      runway:
        answerInput: time
        target: 滑走路の除雪はいつ終わりますか？
        pronunciation: kassōro no josetsu wa itsu owarimasu ka
        english: When will the runway be cleared of snow?
        responses:
          - target: 三十分ほどの予定です。
            pronunciation: sanjuppun hodo no yotei desu
            audioText: さんじゅっぷんほどの予定です。
            meaning: In about thirty minutes.
          - target: まだめどが立っておりません。
            pronunciation: mada medo ga tatte orimasen
            meaning: We can’t say yet.
  odori-park:
    name: Ōdōri Park
    localName: 大通公園
    kind: Park
    scenario: outdoor_sight
    position: [43.0599, 141.3475]
    matchRadiusM: 500
    note: >-
      This strip of gardens runs for twelve blocks through the centre. Places are given by block number, counting west, so ask “Nan-chōme
      desu ka?” to find a stall or snow sculpture. Follow the one-way flow during February’s festival.
    phrases:
      sculptures:
        target: 雪まつりの大雪像は何丁目ですか？
        pronunciation: yuki matsuri no daisetsuzō wa nanchōme desu ka
        audioText: 雪まつりのダイセツゾウはなんちょうめですか？
        english: Which blocks have the giant snow sculptures?
        responses:
          - target: 四丁目から十丁目の間です。
            pronunciation: yonchōme kara jutchōme no aida desu
            audioText: よんちょうめからじゅっちょうめのあいだです。
            meaning: Between blocks four and ten.
          - target: 一方通行なので、この流れに沿ってください。
            pronunciation: ippō tsūkō na node, kono nagare ni sotte kudasai
            meaning: It’s one-way, so follow the crowd.
      corn:
        target: 焼きとうきびを一本ください。
        pronunciation: yaki tōkibi o ippon kudasai
        english: One grilled corn on the cob, please.
        responses:
          - target: じゃがバターもいかがですか？
            pronunciation: jagabatā mo ikaga desu ka
            meaning: A buttered potato too?
          - target: カラスに気をつけてね。
            pronunciation: karasu ni ki o tsukete ne
            meaning: Watch out for the crows.
      grips:
        target: 靴の滑り止めはどこで買えますか？
        pronunciation: kutsu no suberidome wa doko de kaemasu ka
        english: Where can I buy ice grips for my shoes?
        responses:
          - target: コンビニで売っていますよ。
            pronunciation: konbini de utte imasu yo
            meaning: Convenience stores sell them.
          - target: 地下街の売店にあります。
            pronunciation: chikagai no baiten ni arimasu
            meaning: At the kiosks in the underground mall.
      slide:
        target: 黒い滑り台の彫刻はどこですか？
        pronunciation: kuroi suberidai no chōkoku wa doko desu ka
        english: Where is the black slide sculpture?
        responses:
          - target: 八丁目と九丁目の間です。
            pronunciation: hatchōme to kyūchōme no aida desu
            audioText: ハッチョウメときゅうちょうめのあいだです。
            meaning: Between blocks eight and nine.
          - target: もっと西です。冬は滑れません。
            pronunciation: motto nishi desu. fuyu wa suberemasen
            meaning: Further west. It’s closed in winter.
  tv-tower:
    name: Sapporo TV Tower
    localName: さっぽろテレビ塔
    kind: Tower
    scenario: attraction
    position: [43.0611, 141.3564]
    note: >-
      The 1957 tower with the digital clock closes the east end of Ōdōri Park. Locals say “Terebi-tō”. Go up to level three for tickets, and
      take your turn at the west window of the small deck, which looks straight down the park.
    phrases:
      day-night:
        target: 昼と夜の二回上れる券はありますか？
        pronunciation: hiru to yoru no nikai noboreru ken wa arimasu ka
        audioText: 昼と夜の二回のぼれる券はありますか？
        english: Is there a ticket to go up by day and again at night?
        responses:
          - target: 三階の窓口でご案内します。
            pronunciation: sangai no madoguchi de goannai shimasu
            audioText: さんがいの窓口でご案内します。
            meaning: Ask at the desk on level three.
          - target: 雪まつりの間は一回券のみです。
            pronunciation: yuki matsuri no aida wa ikkaiken nomi desu
            audioText: 雪まつりのアイダは一回券のみです。
            meaning: Only single visits during the Snow Festival.
      stairs:
        target: 帰りは階段で下りてもいいですか？
        pronunciation: kaeri wa kaidan de orite mo ii desu ka
        english: May I take the stairs down?
        responses:
          - target: イベントの日だけです。
            pronunciation: ibento no hi dake desu
            meaning: Only on event days.
          - target: 凍っているので、エレベーターでお願いします。
            pronunciation: kōtte iru node, erebētā de onegai shimasu
            meaning: They’re icy, so please use the lift.
      jump:
        isSmallTalk: true
        target: 公園の先に見えるのはジャンプ台ですか？
        pronunciation: kōen no saki ni mieru no wa janpudai desu ka
        english: Is that a ski jump beyond the park?
        responses:
          - target: はい、大倉山です。
            pronunciation: hai, ōkurayama desu
            audioText: はい、おおくらやまです。
            meaning: Yes, that’s Ōkurayama.
          - target: ええ、オリンピックで使われました。
            pronunciation: ē, orinpikku de tsukawaremashita
            meaning: Yes, it was used in the Olympics.
      mascot:
        isSmallTalk: true
        target: この赤いキャラクターは誰ですか？
        pronunciation: kono akai kyarakutā wa dare desu ka
        english: Who is this red character?
        responses:
          - target: テレビ父さんです。
            pronunciation: terebi tōsan desu
            audioText: テレビとうさんです。
            meaning: That’s TV Dad.
          - target: 非公式なのに一番人気なんです。
            pronunciation: hikōshiki na no ni ichiban ninki nan desu
            audioText: 非公式なのに一番にんきなんです。
            meaning: He’s unofficial, but the most popular.
  clock-tower:
    name: Sapporo Clock Tower
    localName: 札幌市時計台
    kind: Historic Building
    scenario: museum
    position: [43.0626, 141.3536]
    matchRadiusM: 50
    note: >-
      This wooden hall of 1878 was built for the agricultural college that became Hokkaido University. Ask for “Tokeidai”, and go upstairs
      to see how a weight-driven clock works. Be there on the hour for the bell, and use the photo spot outside rather than the road.
    phrases:
      upstairs-hall:
        target: 二階のホールも見学できますか？
        pronunciation: nikai no hōru mo kengaku dekimasu ka
        english: Can I see the upstairs hall too?
        responses:
          - target: はい、奥の階段からどうぞ。
            pronunciation: hai, oku no kaidan kara dōzo
            meaning: Yes, take the stairs at the back.
          - target: 今は演奏会の準備中です。
            pronunciation: ima wa ensōkai no junbichū desu
            meaning: It’s being set up for a concert just now.
      chime:
        answerInput: time
        target: 時計台の鐘は次はいつ鳴りますか？
        pronunciation: tokeidai no kane wa tsugi wa itsu narimasu ka
        english: When does the clock next strike?
        responses:
          - target: 毎時ちょうどに鳴ります。
            pronunciation: maiji chōdo ni narimasu
            meaning: Every hour, on the hour.
          - target: あと五分です。二階でよく聞こえますよ。
            pronunciation: ato gofun desu. nikai de yoku kikoemasu yo
            audioText: あとごふんです。二階でよく聞こえますよ。
            meaning: In five minutes. You hear it well upstairs.
      mechanism:
        target: おもりで動く仕組みは見られますか？
        pronunciation: omori de ugoku shikumi wa miraremasu ka
        english: Can I see the weight-driven mechanism?
        responses:
          - target: 同じ型の機械が二階にあります。
            pronunciation: onaji kata no kikai ga nikai ni arimasu
            meaning: There’s one of the same model upstairs.
          - target: 塔の中には入れません。
            pronunciation: tō no naka ni wa hairemasen
            audioText: 塔の中にはハイれません。
            meaning: You can’t go into the tower itself.
      clark:
        isSmallTalk: true
        target: ベンチの像はクラーク博士ですか？
        pronunciation: benchi no zō wa kurāku hakase desu ka
        english: Is the statue on the bench Dr Clark?
        responses:
          - target: はい、隣に座って撮れますよ。
            pronunciation: hai, tonari ni suwatte toremasu yo
            meaning: Yes, you can sit beside him for a photo.
          - target: はい、農学校の初代教頭です。
            pronunciation: hai, nōgakkō no shodai kyōtō desu
            meaning: Yes, the college’s first head.
      star:
        isSmallTalk: true
        target: 屋根の赤い星は何の印ですか？
        pronunciation: yane no akai hoshi wa nan no shirushi desu ka
        audioText: 屋根の赤い星はなんのしるしですか？
        english: What’s the red star on the roof?
        responses:
          - target: 開拓使のマークです。
            pronunciation: kaitakushi no māku desu
            meaning: The emblem of the Hokkaido development commission.
          - target: 北極星を表しています。
            pronunciation: hokkyokusei o arawashite imasu
            meaning: It stands for the Pole Star.
  beer-museum:
    name: Sapporo Beer Museum
    localName: サッポロビール博物館
    scenario: museum
    position: [43.0715, 141.369]
    matchRadiusM: 60
    note: >-
      A red-brick factory of 1890 tells the story of brewing in Hokkaido and ends in a paid tasting hall. Ask for the “nomikurabe setto” to
      compare three beers; drivers and cyclists must not drink. Book ahead for the guided tour, which is in Japanese.
    phrases:
      flight:
        target: 三種類の飲み比べセットをください。
        pronunciation: sanshurui no nomikurabe setto o kudasai
        english: The three-beer tasting set, please.
        responses:
          - target: 券売機でチケットをどうぞ。
            pronunciation: kenbaiki de chiketto o dōzo
            meaning: Get a ticket from the machine.
          - target: お車の運転はされませんか？
            pronunciation: okuruma no unten wa saremasen ka
            meaning: You won’t be driving?
      classic:
        target: 北海道限定のビールはどれですか？
        pronunciation: hokkaidō gentei no bīru wa dore desu ka
        english: Which beer is sold only in Hokkaido?
        responses:
          - target: クラシックです。
            pronunciation: kurashikku desu
            meaning: Sapporo Classic.
          - target: 青いマークのグラスです。
            pronunciation: aoi māku no gurasu desu
            meaning: The glass with the blue logo.
      original:
        target: 明治時代の味を再現したビールは飲めますか？
        pronunciation: meiji jidai no aji o saigen shita bīru wa nomemasu ka
        english: Can I drink the beer made to the nineteenth-century recipe?
        responses:
          - target: 復刻版はツアー限定です。
            pronunciation: fukkokuban wa tsuā gentei desu
            meaning: The revival brew is only on the tour.
          - target: 開拓使麦酒ならこちらで飲めます。
            pronunciation: kaitakushi bīru nara kochira de nomemasu
            audioText: 開拓使ビールならこちらで飲めます。
            meaning: You can have the Kaitakushi beer here.
      kettle:
        isSmallTalk: true
        target: この大きな銅の釜は本当に使っていたんですか？
        pronunciation: kono ōkina dō no kama wa hontō ni tsukatte ita n desu ka
        english: Was this huge copper kettle really used?
        responses:
          - target: はい、札幌の工場で使っていました。
            pronunciation: hai, sapporo no kōjō de tsukatte imashita
            meaning: Yes, at the Sapporo brewery.
          - target: ええ、麦汁を煮る釜です。
            pronunciation: ē, bakujū o niru kama desu
            audioText: ええ、ばくじゅうを煮る釜です。
            meaning: Yes, for boiling the wort.
  beer-garden:
    name: Sapporo Beer Garden
    localName: サッポロビール園
    scenario: restaurant
    position: [43.0717, 141.3697]
    matchRadiusM: 90
    note: >-
      Several halls serve “Genghis Khan”, lamb that you grill yourself on a domed pan. Check in at the central reception first. Put your
      coat in the bag provided, as the smoke clings.
    phrases:
      all-you-can-eat:
        target: ジンギスカンの食べ放題をお願いします。
        pronunciation: jingisukan no tabehōdai o onegai shimasu
        english: The all-you-can-eat lamb barbecue, please.
        responses:
          - target: 飲み放題もお付けしますか？
            pronunciation: nomihōdai mo otsuke shimasu ka
            meaning: With unlimited drinks too?
          - target: テーブル全員でのご注文になります。
            pronunciation: tēburu zen’in de no gochūmon ni narimasu
            meaning: The whole table has to order it.
      grill:
        target: 肉と野菜はどう並べて焼けばいいですか？
        pronunciation: niku to yasai wa dō narabete yakeba ii desu ka
        audioText: 肉と野菜はどうならべて焼けばいいですか？
        english: How do I arrange the meat and vegetables?
        responses:
          - target: 野菜は周り、お肉は真ん中です。
            pronunciation: yasai wa mawari, oniku wa mannaka desu
            meaning: Vegetables round the edge, meat in the middle.
          - target: 先に脂を鍋全体に塗ってください。
            pronunciation: saki ni abura o nabe zentai ni nutte kudasai
            meaning: First rub the fat all over the pan.
      kessel:
        target: 赤レンガのケッセルホールに入れますか？
        pronunciation: akarenga no kesseru hōru ni hairemasu ka
        audioText: 赤レンガのケッセルホールにハイれますか？
        english: Can we sit in the red-brick Kessel Hall?
        responses:
          - target: 三十分ほどお待ちいただきます。
            pronunciation: sanjuppun hodo omachi itadakimasu
            audioText: さんじゅっぷんほどお待ちいただきます。
            meaning: There’s a wait of about thirty minutes.
          - target: 別のホールならすぐです。
            pronunciation: betsu no hōru nara sugu desu
            meaning: Another hall is free now.
      smell:
        target: 上着ににおいが付きませんか？
        pronunciation: uwagi ni nioi ga tsukimasen ka
        english: Won’t my coat pick up the smell?
        responses:
          - target: この袋に入れて、口を閉じてください。
            pronunciation: kono fukuro ni irete, kuchi o tojite kudasai
            meaning: Put it in this bag and close it up.
          - target: 出口に消臭スプレーもございます。
            pronunciation: deguchi ni shōshū supurē mo gozaimasu
            audioText: 出口にしょうしゅうスプレーもございます。
            meaning: There’s deodorising spray at the exit too.
  nijo-market:
    name: Nijō Market
    localName: 二条市場
    kind: Market
    scenario: market
    position: [43.0585, 141.3585]
    matchRadiusM: 80
    note: >-
      This block of crab and fish stalls has traded for over a century, with small diners for a seafood breakfast. Agree the price of a crab
      before it is cooked or cut.
    phrases:
      bowl:
        target: うにといくらの丼を小さいサイズでください。
        pronunciation: uni to ikura no donburi o chiisai saizu de kudasai
        audioText: うにといくらのどんぶりを小さいサイズでください。
        english: A small sea urchin and salmon roe bowl, please.
        responses:
          - target: かに汁も付けますか？
            pronunciation: kanijiru mo tsukemasu ka
            audioText: かにじるも付けますか？
            meaning: With crab soup?
          - target: 今日はうにが高いけど、いいですか？
            pronunciation: kyō wa uni ga takai kedo, ii desu ka
            meaning: Urchin is dear today. Is that all right?
      crab:
        target: 毛がにとタラバ、どちらがおすすめですか？
        pronunciation: kegani to taraba, dochira ga osusume desu ka
        audioText: ケガニとタラバ、どちらがおすすめですか？
        english: Which do you recommend, hairy crab or king crab?
        responses:
          - target: みそが好きなら毛がにだね。
            pronunciation: miso ga suki nara kegani da ne
            audioText: みそが好きならケガニだね。
            meaning: Hairy crab, if you like the brown meat.
          - target: 食べごたえならタラバだよ。
            pronunciation: tabegotae nara taraba da yo
            meaning: King crab, if you want plenty of meat.
      shell:
        target: 買ったかにをここでむいてもらえますか？
        pronunciation: katta kani o koko de muite moraemasu ka
        english: Can you shell the crab for me to eat here?
        responses:
          - target: いいよ、奥の席で待ってて。
            pronunciation: ii yo, oku no seki de mattete
            meaning: Sure, wait at the table in the back.
          - target: 調理代が少しかかります。
            pronunciation: chōridai ga sukoshi kakarimasu
            meaning: There’s a small preparation charge.
      melon:
        target: 夕張メロンを一切れ食べられますか？
        pronunciation: yūbari meron o hitokire taberaremasu ka
        audioText: ゆうばりメロンをひときれ食べられますか？
        english: Can I have a slice of Yūbari melon?
        responses:
          - target: 冷えたのがあるよ。
            pronunciation: hieta no ga aru yo
            meaning: There’s some chilled.
          - target: 夕張は夏だけなんだ。
            pronunciation: yūbari wa natsu dake nan da
            audioText: ユウバリは夏だけなんだ。
            meaning: Yūbari melons are summer only.
  ramen-yokocho:
    name: Ganso Sapporo Ramen Yokochō
    localName: 元祖さっぽろラーメン横丁
    kind: Ramen Alley
    scenario: ramen_counter
    position: [43.0547, 141.3544]
    matchRadiusM: 50
    note: >-
      Seventeen or so tiny counters line this Susukino alley, which dates from the 1950s. Walk the length of it first, then hold up fingers
      for your party size at the door. Order “miso rāmen”, the local style, and give up your stool once you finish.
    phrases:
      butter-corn:
        target: 味噌ラーメンにバターとコーンをのせてください。
        pronunciation: miso rāmen ni batā to kōn o nosete kudasai
        english: Miso ramen with butter and sweetcorn, please.
        responses:
          - target: はい、味噌バターコーン！
            pronunciation: hai, miso batā kōn
            meaning: One miso butter corn!
          - target: ほたても入れますか？
            pronunciation: hotate mo iremasu ka
            meaning: With a scallop too?
      half:
        target: 飲んだあとなので、ハーフサイズはありますか？
        pronunciation: nonda ato na node, hāfu saizu wa arimasu ka
        english: I’ve been out drinking. Is there a half size?
        responses:
          - target: ありますよ。締めにちょうどいいです。
            pronunciation: arimasu yo. shime ni chōdo ii desu
            meaning: Yes, just right to end the night.
          - target: 麺少なめならできますよ。
            pronunciation: men sukuname nara dekimasu yo
            meaning: I can just give you fewer noodles.
      wok:
        isSmallTalk: true
        target: スープは中華鍋で作るんですか？
        pronunciation: sūpu wa chūkanabe de tsukuru n desu ka
        english: Do you make the soup in a wok?
        responses:
          - target: 味噌と野菜を炒めるのが札幌流です。
            pronunciation: miso to yasai o itameru no ga sappororyū desu
            meaning: Frying the miso and vegetables is the Sapporo way.
          - target: そう、火が上がるから気をつけて。
            pronunciation: sō, hi ga agaru kara ki o tsukete
            meaning: Yes. Mind the flames.
      original:
        isSmallTalk: true
        target: ここが元祖のほうの横丁ですか？
        pronunciation: koko ga ganso no hō no yokochō desu ka
        english: Is this the original ramen alley?
        responses:
          - target: そうです。新横丁は北の別の所です。
            pronunciation: sō desu. shin yokochō wa kita no betsu no tokoro desu
            meaning: Yes. The “new” alley is another place to the north.
          - target: そうだよ。空いてるからどうぞ。
            pronunciation: sō da yo. aiteru kara dōzo
            audioText: そうだよ。あいてるからどうぞ。
            meaning: It is. There’s room, so come in.
  hokkaido-jingu:
    name: Hokkaidō Jingū
    localName: 北海道神宮
    englishName: Hokkaido Shrine
    kind: Shrine
    scenario: shrine_temple
    position: [43.0543, 141.3078]
    matchRadiusM: 250
    note: >-
      Hokkaido’s chief shrine lies in the woods of Maruyama Park. Bow at the gate and keep to the side of the path, which is packed snow in
      winter. Do not feed the squirrels, and ask for “Hangan-sama”, the warm rice cake sold in the grounds.
    phrases:
      cake:
        target: 「判官さま」というお餅はどこですか？
        pronunciation: hangan-sama to iu omochi wa doko desu ka
        audioText: 「ハンガンさま」というお餅はどこですか？
        english: Where do I get the rice cake called Hangan-sama?
        responses:
          - target: 駐車場の近くの茶屋です。
            pronunciation: chūshajō no chikaku no chaya desu
            meaning: At the teahouse near the car park.
          - target: 六花亭のお店で焼いてくれます。
            pronunciation: rokkatei no omise de yaite kuremasu
            audioText: ろっかていのお店で焼いてくれます。
            meaning: The Rokkatei shop toasts them for you.
      squirrels:
        target: エゾリスはどの辺りにいますか？
        pronunciation: ezorisu wa dono atari ni imasu ka
        english: Where might I see the red squirrels?
        responses:
          - target: 朝、参道の林でよく見ます。
            pronunciation: asa, sandō no hayashi de yoku mimasu
            meaning: Often in the trees by the approach in the morning.
          - target: 公園側です。餌はあげないでください。
            pronunciation: kōengawa desu. esa wa agenaide kudasai
            audioText: 公園側です。エサはあげないでください。
            meaning: On the park side. Please don’t feed them.
      winter-water:
        target: 冬は手水が使えないんですか？
        pronunciation: fuyu wa temizu ga tsukaenai n desu ka
        audioText: 冬はテミズが使えないんですか？
        english: Is the purification basin out of use in winter?
        responses:
          - target: 凍るので止めています。
            pronunciation: kōru node tomete imasu
            meaning: It’s turned off, as it freezes.
          - target: そのままお参りください。
            pronunciation: sono mama omairi kudasai
            meaning: Just go ahead and pray.
      blossom:
        isSmallTalk: true
        target: 桜と梅は本当に同時に咲きますか？
        pronunciation: sakura to ume wa hontō ni dōji ni sakimasu ka
        english: Do the cherry and plum really flower together?
        responses:
          - target: はい、五月の初め頃です。
            pronunciation: hai, gogatsu no hajime goro desu
            meaning: Yes, around the start of May.
          - target: 今年は梅が少し遅れています。
            pronunciation: kotoshi wa ume ga sukoshi okurete imasu
            meaning: The plum is a little late this year.
  moiwa-ropeway:
    name: Mount Moiwa Ropeway
    localName: 札幌もいわ山ロープウェイ
    kind: Cable Car
    scenario: boat_cable_car
    position: [43.0316, 141.3332]
    matchRadiusM: 120
    note: >-
      A cable car and then a mini funicular climb to the city’s best night view. The top is far colder than the streets, and wind can
      suspend the service.
    phrases:
      both:
        target: ミニケーブルカーも込みの往復券をください。
        pronunciation: mini kēburukā mo komi no ōfukuken o kudasai
        english: A return including the mini funicular, please.
        responses:
          - target: 中腹駅でお乗り換えください。
            pronunciation: chūfuku eki de onorikae kudasai
            audioText: ちゅうふく駅でお乗り換えください。
            meaning: Change at the halfway station.
          - target: ただいま四十分待ちです。
            pronunciation: tadaima yonjuppun machi desu
            audioText: ただいまよんじゅっぷん待ちです。
            meaning: There’s a forty-minute wait.
      view:
        target: 山頂から夜景は見えていますか？
        pronunciation: sanchō kara yakei wa miete imasu ka
        english: Is the night view clear from the top?
        responses:
          - target: はい、よく見えています。
            pronunciation: hai, yoku miete imasu
            meaning: Yes, it’s very clear.
          - target: 雪で真っ白です。モニターをご覧ください。
            pronunciation: yuki de masshiro desu. monitā o goran kudasai
            meaning: It’s a white-out. Look at the monitor.
      cold:
        answerInput: number
        target: 上の気温は何度ですか？
        pronunciation: ue no kion wa nando desu ka
        audioText: 上の気温はなんどですか？
        english: What’s the temperature at the top?
        responses:
          - target: マイナス十度です。
            pronunciation: mainasu jūdo desu
            meaning: Minus ten.
          - target: ここより五度ほど低いです。
            pronunciation: koko yori godo hodo hikui desu
            meaning: About five degrees colder than here.
      tram:
        target: 市電の停留場への無料バスはありますか？
        pronunciation: shiden no teiryūjō e no muryō basu wa arimasu ka
        english: Is there a free bus to the tram stop?
        responses:
          - target: 十五分おきに出ています。
            pronunciation: jūgofun oki ni dete imasu
            audioText: じゅうごふんおきに出ています。
            meaning: It leaves every fifteen minutes.
          - target: 歩いても十分ほどです。
            pronunciation: aruite mo juppun hodo desu
            audioText: 歩いてもじゅっぷんほどです。
            meaning: It’s only ten minutes on foot too.
  shiroi-koibito-park:
    name: Shiroi Koibito Park
    localName: 白い恋人パーク
    kind: Chocolate Factory
    scenario: attraction
    position: [43.0887, 141.2717]
    matchRadiusM: 120
    note: >-
      The makers of Hokkaido’s best-known biscuit show their production line in a mock-Tudor factory. Before buying a tour ticket, ask “Kōjō
      wa ugoite imasu ka?” to check that the line is running. The garden and shop are free; workshops are best booked.
    phrases:
      line:
        target: 今日は製造ラインが動いていますか？
        pronunciation: kyō wa seizō rain ga ugoite imasu ka
        english: Is the production line running today?
        responses:
          - target: はい、三階からご覧になれます。
            pronunciation: hai, sangai kara goran ni naremasu
            audioText: はい、さんがいからご覧になれます。
            meaning: Yes, you can see it from level three.
          - target: 本日は点検で止まっています。
            pronunciation: honjitsu wa tenken de tomatte imasu
            meaning: It’s stopped for maintenance today.
      workshop:
        target: ハート形のクッキー作りに参加したいです。
        pronunciation: hātogata no kukkī zukuri ni sanka shitai desu
        english: I’d like to join the heart-shaped biscuit workshop.
        responses:
          - target: 二時の回に空きがございます。
            pronunciation: niji no kai ni aki ga gozaimasu
            audioText: 二時の回にあきがございます。
            meaning: There’s space at two.
          - target: 本日はご予約でいっぱいです。
            pronunciation: honjitsu wa goyoyaku de ippai desu
            meaning: It’s booked up today.
      tin:
        target: 自分の写真入りの缶を作れますか？
        pronunciation: jibun no shashin iri no kan o tsukuremasu ka
        english: Can I get a tin with my own photo on it?
        responses:
          - target: スマホの写真でお作りできます。
            pronunciation: sumaho no shashin de otsukuri dekimasu
            meaning: We can use one from your phone.
          - target: 仕上がりまで少しお時間をいただきます。
            pronunciation: shiagari made sukoshi ojikan o itadakimasu
            meaning: It takes a little while to make.
      clock:
        answerInput: time
        target: からくり時計はいつ動きますか？
        pronunciation: karakuridokei wa itsu ugokimasu ka
        audioText: からくりどけいはいつ動きますか？
        english: When does the mechanical clock perform?
        responses:
          - target: 次は正午です。
            pronunciation: tsugi wa shōgo desu
            meaning: Next at noon.
          - target: もうすぐです。中庭へどうぞ。
            pronunciation: mō sugu desu. nakaniwa e dōzo
            meaning: Any moment. Go out to the courtyard.
  sapporo-teine:
    name: Sapporo Teine
    localName: サッポロテイネ
    scenario: ski_resort
    position: [43.083, 141.203]
    matchRadiusM: 1500
    note: >-
      Forty minutes from the centre, Teine held events of the 1972 Winter Olympics. Tell the driver or hire desk “Orinpia” for the
      beginners’ zone or “Hairando” for the steep upper one, as each has its own base and bus stop.
    phrases:
      zones:
        target: オリンピアからハイランドへはどう行きますか？
        pronunciation: orinpia kara hairando e wa dō ikimasu ka
        english: How do I get from Olympia to Highland?
        responses:
          - target: エイトゴンドラに乗ってください。
            pronunciation: eito gondora ni notte kudasai
            meaning: Take the Eight Gondola.
          - target: ゴンドラが運休なので、バスでどうぞ。
            pronunciation: gondora ga unkyū na node, basu de dōzo
            meaning: The gondola is off, so take the bus.
      olympic:
        target: オリンピックのコースは滑れますか？
        pronunciation: orinpikku no kōsu wa suberemasu ka
        english: Can I ski the Olympic runs?
        responses:
          - target: 女子大回転のコースが開いています。
            pronunciation: joshi daikaiten no kōsu ga aite imasu
            audioText: 女子大回転のコースがあいています。
            meaning: The women’s giant slalom run is open.
          - target: 今日は大会で貸し切りです。
            pronunciation: kyō wa taikai de kashikiri desu
            meaning: They’re reserved for a race today.
      long-run:
        target: 山頂から下まで初心者でも下りられますか？
        pronunciation: sanchō kara shita made shoshinsha de mo oriraremasu ka
        english: Can a beginner get from the summit to the bottom?
        responses:
          - target: 緩いコースで六キロほどです。
            pronunciation: yurui kōsu de rokkiro hodo desu
            meaning: Yes, about six kilometres on gentle runs.
          - target: はい、北かべには入らないでください。
            pronunciation: hai, kitakabe ni wa hairanaide kudasai
            meaning: Yes, but stay off the Kitakabe face.
      bus:
        answerInput: time
        target: 手稲駅行きの最終バスは何時ですか？
        pronunciation: teine eki yuki no saishū basu wa nanji desu ka
        audioText: ていね駅ゆきの最終バスはなんじですか？
        english: When is the last bus to Teine station?
        responses:
          - target: ハイランド発は五時頃です。
            pronunciation: hairando hatsu wa goji goro desu
            meaning: About five from Highland.
          - target: バス停の時刻表をご確認ください。
            pronunciation: basutei no jikokuhyō o gokakunin kudasai
            meaning: Check the timetable at the stop.
  hoheikyo-onsen:
    name: Hōheikyō Onsen
    localName: 豊平峡温泉
    scenario: onsen
    position: [42.9493, 141.1558]
    matchRadiusM: 120
    note: >-
      Beyond Jōzankei, this day spa has a huge outdoor bath fed straight from the spring. Leave your shoes at the door and pay first, then
      wash before going out to the “rotenburo”. Order its well-known Indian curry and naan after your soak.
    phrases:
      bus:
        target: 札幌へ帰る「かっぱライナー」は予約が要りますか？
        pronunciation: sapporo e kaeru kappa rainā wa yoyaku ga irimasu ka
        english: Do I need to book the Kappa Liner back to Sapporo?
        responses:
          - target: 予約したほうが確実です。
            pronunciation: yoyaku shita hō ga kakujitsu desu
            meaning: It’s safer to book.
          - target: 路線バスなら予約なしで乗れます。
            pronunciation: rosen basu nara yoyaku nashi de noremasu
            meaning: The local bus needs no booking.
      drink:
        target: 露天風呂でお酒を飲めますか？
        pronunciation: rotenburo de osake o nomemasu ka
        english: Can I have a drink in the outdoor bath?
        responses:
          - target: 専用のコインを先にお求めください。
            pronunciation: sen’yō no koin o saki ni omotome kudasai
            meaning: Buy a drink token first.
          - target: はい、飲みすぎにはご注意ください。
            pronunciation: hai, nomisugi ni wa gochūi kudasai
            meaning: Yes, but don’t overdo it.
      curry:
        target: 入浴せずにカレーとナンだけ食べられますか？
        pronunciation: nyūyoku sezu ni karē to nan dake taberaremasu ka
        english: Can I have just the curry and naan without bathing?
        responses:
          - target: はい、食堂へどうぞ。
            pronunciation: hai, shokudō e dōzo
            meaning: Yes, go through to the dining room.
          - target: はい、辛さも選べますよ。
            pronunciation: hai, karasa mo erabemasu yo
            audioText: はい、からさも選べますよ。
            meaning: Yes, and you can choose how hot.
      floor:
        isSmallTalk: true
        target: 浴室の床がでこぼこなのはなぜですか？
        pronunciation: yokushitsu no yuka ga dekoboko na no wa naze desu ka
        english: Why is the bathroom floor so ridged?
        responses:
          - target: 温泉の成分が固まったものです。
            pronunciation: onsen no seibun ga katamatta mono desu
            meaning: It’s hardened minerals from the spring.
          - target: 石灰分です。ゆっくり歩いてください。
            pronunciation: sekkaibun desu. yukkuri aruite kudasai
            meaning: It’s lime. Walk slowly.
  rokkatei:
    name: Rokkatei Sapporo Honten
    localName: 六花亭 札幌本店
    kind: Sweet Shop
    scenario: bakery
    position: [43.0652, 141.3489]
    matchRadiusM: 50
    note: >-
      This Hokkaido confectioner is known for raisin butter biscuits and its wildflower wrapping paper. Ask for “Marusei batā sando”; most
      sweets can be bought singly, so take a basket and mix them. Check in upstairs before you shop if you want the tea room.
    phrases:
      butter-sand:
        target: マルセイバターサンドをばらで三つください。
        pronunciation: marusei batā sando o bara de mittsu kudasai
        english: Three loose Marusei butter biscuits, please.
        responses:
          - target: 涼しい所で保管してください。
            pronunciation: suzushii tokoro de hokan shite kudasai
            meaning: Keep them somewhere cool.
          - target: 洋酒を少し使っておりますが、よろしいですか？
            pronunciation: yōshu o sukoshi tsukatte orimasu ga, yoroshii desu ka
            meaning: They contain a little liqueur. Is that all right?
      ice:
        target: アイスサンドはここで食べられますか？
        pronunciation: aisu sando wa koko de taberaremasu ka
        english: Can I eat the ice cream sandwich here?
        responses:
          - target: あちらのカウンターでどうぞ。
            pronunciation: achira no kauntā de dōzo
            meaning: Yes, at that counter.
          - target: はい、持ち帰りはできない商品です。
            pronunciation: hai, mochikaeri wa dekinai shōhin desu
            meaning: Yes, it’s not sold to take away.
      paper:
        target: 花柄の包装紙で包んでもらえますか？
        pronunciation: hanagara no hōsōshi de tsutsunde moraemasu ka
        english: Could you wrap it in the flower paper?
        responses:
          - target: 箱入りの商品でしたら承ります。
            pronunciation: hakoiri no shōhin deshitara uketamawarimasu
            meaning: Certainly, for boxed items.
          - target: 同じ柄の紙袋もございます。
            pronunciation: onaji gara no kamibukuro mo gozaimasu
            audioText: 同じがらの紙袋もございます。
            meaning: There are bags in the same pattern too.
      strawberry:
        target: いちごが丸ごと入ったチョコはどれですか？
        pronunciation: ichigo ga marugoto haitta choko wa dore desu ka
        english: Which chocolate has a whole strawberry inside?
        responses:
          - target: こちらの筒の箱です。
            pronunciation: kochira no tsutsu no hako desu
            meaning: This one in the round box.
          - target: ホワイトとミルクがございます。
            pronunciation: howaito to miruku ga gozaimasu
            meaning: It comes in white and milk.
