name: Takayama
localName: 高山
countryCode: JP
position: [36.1408, 137.257]
radiusKm: 35
venues:
  takayama-jinya:
    name: Takayama Jin’ya
    localName: 高山陣屋
    kind: Historic Building
    scenario: museum
    position: [36.1397, 137.2576]
    matchRadiusM: 80
    note: >-
      This is the only shogunate provincial office whose main buildings survive. Carry your shoes in the bag provided, and wear thick socks
      in winter. Ask at the entrance whether an English-speaking guide is free to explain the courtroom.
    phrases:
      english-guide:
        target: 陣屋の英語ガイドはお願いできますか？
        pronunciation: jin’ya no eigo gaido wa onegai dekimasu ka
        audioText: じんやの英語ガイドはお願いできますか？
        english: Could I have an English-speaking guide to the Jin’ya?
        responses:
          - target: 空いているか確認しますね。
            pronunciation: aite iru ka kakunin shimasu ne
            audioText: あいているか確認しますね。
            meaning: I’ll check whether one is free.
          - target: 今はいないので、このパンフレットをどうぞ。
            pronunciation: ima wa inai node, kono panfuretto o dōzo
            meaning: There isn’t one here now, so do take this leaflet.
      court:
        target: 取り調べをしたお白洲はどこですか？
        pronunciation: torishirabe o shita oshirasu wa doko desu ka
        audioText: 取り調べをしたオシラスはどこですか？
        english: Where is the court where suspects were questioned?
        responses:
          - target: 大広間の先です。
            pronunciation: ōhiroma no saki desu
            meaning: Beyond the great hall.
          - target: 石を敷いた部屋です。道具も展示しています。
            pronunciation: ishi o shiita heya desu. dōgu mo tenji shite imasu
            meaning: The stone-floored room, with the instruments on show.
      rabbits:
        isSmallTalk: true
        target: 柱のうさぎの金具は何ですか？
        pronunciation: hashira no usagi no kanagu wa nan desu ka
        audioText: 柱のうさぎの金具はなんですか？
        english: What are the metal rabbits on the pillars?
        responses:
          - target: くぎを隠す飾りです。
            pronunciation: kugi o kakusu kazari desu
            meaning: Ornaments that hide the nails.
          - target: くぎ隠しで、火事よけとも言われます。
            pronunciation: kugikakushi de, kajiyoke to mo iwaremasu
            meaning: Nail covers, also said to guard against fire.
      rice:
        isSmallTalk: true
        target: 蔵の米俵は年貢ですか？
        pronunciation: kura no komedawara wa nengu desu ka
        audioText: 蔵のこめだわらは年貢ですか？
        english: Were the rice bales in the storehouse tax?
        responses:
          - target: はい、税をお米で集めていました。
            pronunciation: hai, zei o okome de atsumete imashita
            audioText: はい、税をおこめで集めていました。
            meaning: Yes, tax was collected in rice.
          - target: ええ、一俵で六十キロほどです。
            pronunciation: ē, ippyō de rokujukkiro hodo desu
            audioText: ええ、いっぴょうで六十キロほどです。
            meaning: Yes, about sixty kilos a bale.
      edges:
        isSmallTalk: true
        target: 畳の縁が部屋ごとに違うのはなぜですか？
        pronunciation: tatami no heri ga heya goto ni chigau no wa naze desu ka
        audioText: 畳のヘリが部屋ごとに違うのはなぜですか？
        english: Why is the tatami edging different in each room?
        responses:
          - target: 身分の違いを表しています。
            pronunciation: mibun no chigai o arawashite imasu
            meaning: It shows differences of rank.
          - target: 模様入りは位の高い人の部屋です。
            pronunciation: moyō iri wa kurai no takai hito no heya desu
            meaning: Patterned edging marks a senior person’s room.
  miyagawa-market:
    name: Miyagawa Morning Market
    localName: 宮川朝市
    kind: Market
    scenario: market
    position: [36.1446, 137.258]
    matchRadiusM: 170
    note: >-
      Farmers set up along the river every morning and pack up around midday. Bring coins, and say “ohayō gozaimasu” before you browse.
    phrases:
      apple:
        target: 飛騨りんごを一つください。ここで食べたいんですが。
        pronunciation: hida ringo o hitotsu kudasai. koko de tabetai n desu ga
        audioText: ひだりんごを一つください。ここで食べたいんですが。
        english: One Hida apple, please. I’d like to eat it here.
        responses:
          - target: 切ってあげようか？
            pronunciation: kitte ageyō ka
            meaning: Shall I cut it up for you?
          - target: これが蜜入りで甘いよ。
            pronunciation: kore ga mitsuiri de amai yo
            meaning: This one’s sweet right to the core.
      turnip:
        target: 赤かぶの漬物は手作りですか？
        pronunciation: akakabu no tsukemono wa tezukuri desu ka
        english: Are the red turnip pickles home-made?
        responses:
          - target: そうやよ。うちの畑のかぶ。
            pronunciation: sō ya yo. uchi no hatake no kabu
            meaning: They are, from our own field.
          - target: はい、色も自然のままです。
            pronunciation: hai, iro mo shizen no mama desu
            meaning: Yes, and the colour is natural.
      hoba:
        target: 朴葉みそは家でどう焼けばいいですか？
        pronunciation: hōba miso wa ie de dō yakeba ii desu ka
        audioText: ほおばみそは家でどう焼けばいいですか？
        english: How do I cook magnolia-leaf miso at home?
        responses:
          - target: 葉を水につけてから、フライパンでどうぞ。
            pronunciation: ha o mizu ni tsukete kara, furaipan de dōzo
            meaning: Soak the leaf, then use a frying pan.
          - target: ねぎをのせて、弱火で焼いてね。
            pronunciation: negi o nosete, yowabi de yaite ne
            meaning: Add spring onion and keep the heat low.
      sarubobo:
        isSmallTalk: true
        target: さるぼぼは色で意味が違いますか？
        pronunciation: sarubobo wa iro de imi ga chigaimasu ka
        english: Do the colours of the sarubobo dolls mean different things?
        responses:
          - target: 赤は家庭円満、黄色は金運です。
            pronunciation: aka wa katei enman, kiiro wa kin’un desu
            audioText: 赤は家庭円満、黄色はキンウンです。
            meaning: Red is for a happy home, yellow for money.
          - target: 昔からあるのは赤やね。
            pronunciation: mukashi kara aru no wa aka ya ne
            meaning: Red is the traditional one.
  sanmachi:
    name: Sanmachi Old Town
    localName: 古い町並
    kind: Historic District
    scenario: outdoor_sight
    position: [36.1415, 137.2596]
    matchRadiusM: 130
    note: >-
      Three streets of dark wooden merchant houses hold sake breweries, miso shops and snack stalls. Most close in the late afternoon.
      People live here, so do not sit on doorsteps.
    phrases:
      beef-sushi:
        target: せんべいにのった飛騨牛の握りをください。
        pronunciation: senbei ni notta hidagyū no nigiri o kudasai
        audioText: せんべいにのったヒダギュウの握りをください。
        english: The Hida beef sushi on a rice cracker, please.
        responses:
          - target: お皿のせんべいも食べられます。
            pronunciation: osara no senbei mo taberaremasu
            meaning: You can eat the cracker plate too.
          - target: 表面をあぶるだけですが、大丈夫ですか？
            pronunciation: hyōmen o aburu dake desu ga, daijōbu desu ka
            meaning: It’s only seared. Is that all right?
      dango:
        target: 高山のみたらし団子は甘くないんですか？
        pronunciation: takayama no mitarashi dango wa amaku nai n desu ka
        audioText: タカヤマのみたらし団子は甘くないんですか？
        english: Aren’t Takayama’s rice dumplings sweet?
        responses:
          - target: 醤油だけで焼きます。
            pronunciation: shōyu dake de yakimasu
            meaning: They’re grilled with just soy sauce.
          - target: 甘くないよ。一本どう？
            pronunciation: amaku nai yo. ippon dō
            meaning: They aren’t. Fancy one?
      channels:
        isSmallTalk: true
        target: 道の両側の水路は何のためですか？
        pronunciation: michi no ryōgawa no suiro wa nan no tame desu ka
        audioText: 道の両側の水路はなんのためですか？
        english: What are the water channels along the street for?
        responses:
          - target: 火事の備えと、雪を流すためです。
            pronunciation: kaji no sonae to, yuki o nagasu tame desu
            meaning: For fighting fires and clearing snow.
          - target: 昔からの用水です。落ちないでくださいね。
            pronunciation: mukashi kara no yōsui desu. ochinaide kudasai ne
            meaning: It’s the old water supply. Don’t fall in.
      doors:
        isSmallTalk: true
        target: あの背の高い白い扉は何ですか？
        pronunciation: ano se no takai shiroi tobira wa nan desu ka
        audioText: あの背の高い白い扉はなんですか？
        english: What are those tall white doors?
        responses:
          - target: 祭りの屋台をしまう蔵です。
            pronunciation: matsuri no yatai o shimau kura desu
            meaning: A storehouse for a festival float.
          - target: 屋台蔵です。祭りの日に開きます。
            pronunciation: yataigura desu. matsuri no hi ni akimasu
            audioText: やたいぐらです。祭りの日にあきます。
            meaning: A float store. It opens on festival days.
  funasaka-brewery:
    name: Funasaka Sake Brewery
    localName: 舩坂酒造店
    kind: Sake Brewery
    scenario: bar
    position: [36.1409, 137.2597]
    matchRadiusM: 40
    note: >-
      This old-town brewery has a courtyard, a shop and coin-operated tasting machines. Takayama’s breweries are all within a few minutes’
      walk, so pace yourself.
    phrases:
      tokens:
        target: 試飲のコインはどこで買えますか？
        pronunciation: shiin no koin wa doko de kaemasu ka
        english: Where can I buy tasting tokens?
        responses:
          - target: あちらの機械でどうぞ。
            pronunciation: achira no kikai de dōzo
            meaning: From the machine over there.
          - target: 先におちょこをお求めください。
            pronunciation: saki ni ochoko o omotome kudasai
            meaning: Buy a cup first.
      miyamagiku:
        target: 深山菊の中で一番すっきりしたのはどれですか？
        pronunciation: miyamagiku no naka de ichiban sukkiri shita no wa dore desu ka
        audioText: みやまぎくの中で一番すっきりしたのはどれですか？
        english: Which is the crispest of your Miyamagiku sakes?
        responses:
          - target: この辛口です。
            pronunciation: kono karakuchi desu
            audioText: このからくちです。
            meaning: This dry one.
          - target: 香りも楽しむなら大吟醸ですね。
            pronunciation: kaori mo tanoshimu nara daiginjō desu ne
            meaning: The daiginjō, if you want fragrance too.
      yuzu:
        target: ゆずのお酒も試せますか？
        pronunciation: yuzu no osake mo tamesemasu ka
        english: Can I try the yuzu sake too?
        responses:
          - target: はい、端のサーバーです。
            pronunciation: hai, hashi no sābā desu
            audioText: はい、ハシのサーバーです。
            meaning: Yes, it’s the dispenser at the end.
          - target: はい、甘くて飲みやすいですよ。
            pronunciation: hai, amakute nomiyasui desu yo
            meaning: Yes, it’s sweet and easy to drink.
      unpasteurised:
        target: 生酒は旅行中に持ち歩けますか？
        pronunciation: namazake wa ryokōchū ni mochiarukemasu ka
        audioText: ナマザケは旅行中に持ち歩けますか？
        english: Can I carry unpasteurised sake while travelling?
        responses:
          - target: 要冷蔵なので、今夜飲んでください。
            pronunciation: yōreizō na node, kon’ya nonde kudasai
            meaning: It must be chilled, so drink it tonight.
          - target: お土産には火入れしたものが安心です。
            pronunciation: omiyage ni wa hiire shita mono ga anshin desu
            meaning: Pasteurised is safer to take home.
  festival-floats-hall:
    name: Takayama Festival Floats Exhibition Hall
    localName: 高山祭屋台会館
    scenario: museum
    position: [36.1481, 137.2603]
    matchRadiusM: 70
    note: >-
      Real floats from the autumn festival are shown in rotation, in the grounds of Sakurayama Hachiman Shrine. Call them “yatai”, and ask
      for the English commentary at the entrance. Keep your ticket for the hall of Nikkō models next door.
    phrases:
      puppets:
        target: からくりの動く様子は見られますか？
        pronunciation: karakuri no ugoku yōsu wa miraremasu ka
        english: Can I see the marionettes in motion?
        responses:
          - target: 奥の映像でご覧ください。
            pronunciation: oku no eizō de goran kudasai
            meaning: In the film at the back.
          - target: 実演はお祭りの日だけです。
            pronunciation: jitsuen wa omatsuri no hi dake desu
            meaning: Live only on festival days.
      models:
        target: 日光東照宮の模型はどの建物にありますか？
        pronunciation: nikkō tōshōgū no mokei wa dono tatemono ni arimasu ka
        audioText: 日光とうしょうぐうの模型はどの建物にありますか？
        english: Which building has the models of Nikkō’s Tōshō-gū?
        responses:
          - target: 出て隣です。
            pronunciation: dete tonari desu
            meaning: Next door as you leave.
          - target: すぐ横です。半券をお見せください。
            pronunciation: sugu yoko desu. hanken o omise kudasai
            meaning: Right alongside. Show your stub.
      real:
        isSmallTalk: true
        target: この屋台は今も祭りで引くんですか？
        pronunciation: kono yatai wa ima mo matsuri de hiku n desu ka
        english: Are these floats still pulled in the festival?
        responses:
          - target: はい、十月の祭りに出ます。
            pronunciation: hai, jūgatsu no matsuri ni demasu
            meaning: Yes, they go out in October.
          - target: ええ、年に三回入れ替えています。
            pronunciation: ē, nen ni sankai irekaete imasu
            audioText: ええ、ねんに三回入れ替えています。
            meaning: Yes, and we swap them three times a year.
      rain:
        isSmallTalk: true
        target: 祭りの日に雨が降ったらどうなりますか？
        pronunciation: matsuri no hi ni ame ga futtara dō narimasu ka
        english: What happens if it rains on festival day?
        responses:
          - target: 屋台は蔵から出しません。
            pronunciation: yatai wa kura kara dashimasen
            meaning: The floats stay in their storehouses.
          - target: 延期はせず、蔵の扉を開けてお見せします。
            pronunciation: enki wa sezu, kura no tobira o akete omise shimasu
            meaning: It isn’t postponed. We open the store doors to show them.
  hida-folk-village:
    name: Hida Folk Village
    localName: 飛騨の里
    scenario: museum
    position: [36.1325, 137.2352]
    matchRadiusM: 220
    note: >-
      Some thirty farmhouses were moved to this hillside, and fires are still lit in their hearths. You go in and out of shoes often, so
      wear a pair that slips off.
    phrases:
      crafts:
        target: 今日はどんな職人さんの実演がありますか？
        pronunciation: kyō wa donna shokunin-san no jitsuen ga arimasu ka
        english: Which crafts are being demonstrated today?
        responses:
          - target: わら細工と刺し子です。
            pronunciation: warazaiku to sashiko desu
            meaning: Straw work and sashiko stitching.
          - target: 池の向こうで木彫りをしています。
            pronunciation: ike no mukō de kibori o shite imasu
            meaning: There’s woodcarving across the pond.
      boots:
        target: 雪用の長靴を借りられますか？
        pronunciation: yukiyō no nagagutsu o kariraremasu ka
        english: Can I borrow snow boots?
        responses:
          - target: 入口で無料でお貸しします。
            pronunciation: iriguchi de muryō de okashi shimasu
            meaning: We lend them free at the entrance.
          - target: はい、屋根から落ちる雪にもご注意ください。
            pronunciation: hai, yane kara ochiru yuki ni mo gochūi kudasai
            meaning: Yes, and watch for snow sliding off roofs.
      smoke:
        isSmallTalk: true
        target: なぜ毎日いろりに火をたくんですか？
        pronunciation: naze mainichi irori ni hi o taku n desu ka
        english: Why are the hearths lit every day?
        responses:
          - target: 煙が虫から屋根を守るんです。
            pronunciation: kemuri ga mushi kara yane o mamoru n desu
            meaning: The smoke protects the roof from insects.
          - target: 湿気を取り、縄を丈夫にするためです。
            pronunciation: shikke o tori, nawa o jōbu ni suru tame desu
            meaning: It dries the house and toughens the ropes.
      shingles:
        isSmallTalk: true
        target: なぜ屋根に石が載っているんですか？
        pronunciation: naze yane ni ishi ga notte iru n desu ka
        english: Why are there stones on the roof?
        responses:
          - target: 板の屋根を押さえているんです。
            pronunciation: ita no yane o osaete iru n desu
            meaning: They hold down the wooden shingles.
          - target: 雪が少なめの地域の造りです。
            pronunciation: yuki ga sukuname no chiiki no tsukuri desu
            meaning: It’s the style from the less snowy valleys.
  shirakawa-go:
    name: Shirakawa-gō Ogimachi
    localName: 白川郷 荻町合掌造り集落
    kind: Village
    scenario: outdoor_sight
    position: [36.2577, 136.9063]
    matchRadiusM: 600
    note: >-
      This village of steep thatched farmhouses, under an hour from Takayama, is still lived in. Keep out of gardens and fields, take your
      rubbish away, and never smoke outside the marked places.
    phrases:
      viewpoint:
        target: 集落を見下ろす展望台へはどう行きますか？
        pronunciation: shūraku o miorosu tenbōdai e wa dō ikimasu ka
        english: How do I get to the viewpoint over the village?
        responses:
          - target: 歩いて二十分ほど上ります。
            pronunciation: aruite nijuppun hodo noborimasu
            audioText: 歩いてにじゅっぷんほどのぼります。
            meaning: It’s about twenty minutes’ walk uphill.
          - target: 雪で歩道が通行止めなので、シャトルバスでどうぞ。
            pronunciation: yuki de hodō ga tsūkōdome na node, shatoru basu de dōzo
            meaning: The path is closed for snow, so take the shuttle.
      wada:
        target: 和田家の屋根裏に上がれますか？
        pronunciation: wadake no yaneura ni agaremasu ka
        audioText: わだけの屋根裏に上がれますか？
        english: Can I go up into the attic of the Wada house?
        responses:
          - target: はい、昔は蚕を飼っていた所です。
            pronunciation: hai, mukashi wa kaiko o katte ita tokoro desu
            audioText: はい、昔はかいこを飼っていた所です。
            meaning: Yes, it’s where silkworms were raised.
          - target: はい、住まいの部分はご遠慮ください。
            pronunciation: hai, sumai no bubun wa goenryo kudasai
            meaning: Yes, but please keep out of the living quarters.
      light-up:
        target: 冬のライトアップは予約なしで見られますか？
        pronunciation: fuyu no raitoappu wa yoyaku nashi de miraremasu ka
        english: Can I see the winter illumination without booking?
        responses:
          - target: いいえ、完全予約制です。
            pronunciation: iie, kanzen yoyakusei desu
            meaning: No, it’s strictly by reservation.
          - target: 予約のない方は夕方までにお帰りください。
            pronunciation: yoyaku no nai kata wa yūgata made ni okaeri kudasai
            audioText: 予約のないカタは夕方までにお帰りください。
            meaning: Without one you must leave by late afternoon.
      thatch:
        isSmallTalk: true
        target: かやぶき屋根は何年ごとにふき替えますか？
        pronunciation: kayabuki yane wa nannen goto ni fukikaemasu ka
        audioText: かやぶき屋根はなんねんごとにふき替えますか？
        english: How often is the thatch replaced?
        responses:
          - target: だいたい三十年ごとです。
            pronunciation: daitai sanjūnen goto desu
            meaning: Roughly every thirty years.
          - target: 二、三十年です。村のみんなで手伝います。
            pronunciation: ni, sanjūnen desu. mura no minna de tetsudaimasu
            meaning: Every twenty or thirty. The whole village helps.
  nohi-bus-center:
    name: Takayama Nōhi Bus Center
    localName: 高山濃飛バスセンター
    kind: Bus Station
    scenario: metro_bus
    position: [36.1421, 137.2515]
    matchRadiusM: 80
    note: >-
      Buses for Shirakawa-gō, the Alps and Matsumoto leave from beside the railway station. Some are reserved and others first come, first
      served, so read the timetable’s marks.
    phrases:
      shirakawago:
        target: 白川郷まで予約なしで乗れる便はありますか？
        pronunciation: shirakawagō made yoyaku nashi de noreru bin wa arimasu ka
        audioText: シラカワゴウまで予約なしで乗れる便はありますか？
        english: Is there a bus to Shirakawa-gō that needs no booking?
        responses:
          - target: 次の便がそうです。早めにお並びください。
            pronunciation: tsugi no bin ga sō desu. hayame ni onarabi kudasai
            meaning: The next one. Queue early.
          - target: 午後は予約制の便だけです。
            pronunciation: gogo wa yoyakusei no bin dake desu
            meaning: This afternoon they’re all reserved services.
      kamikochi:
        target: 上高地へは平湯で乗り換えですか？
        pronunciation: kamikōchi e wa hirayu de norikae desu ka
        audioText: カミコウチへはヒラユで乗り換えですか？
        english: Do I change at Hirayu for Kamikōchi?
        responses:
          - target: はい、そこからシャトルバスです。
            pronunciation: hai, soko kara shatoru basu desu
            meaning: Yes, to a shuttle bus.
          - target: 冬の間、上高地は閉鎖しています。
            pronunciation: fuyu no aida, kamikōchi wa heisa shite imasu
            audioText: 冬のあいだ、カミコウチは閉鎖しています。
            meaning: Kamikōchi is closed through the winter.
      ropeway:
        target: 新穂高ロープウェイとのセット券はありますか？
        pronunciation: shinhotaka rōpuwei to no settoken wa arimasu ka
        audioText: しんほたかロープウェイとのセット券はありますか？
        english: Is there a joint ticket with the Shinhotaka cable car?
        responses:
          - target: バスの往復付きでございます。
            pronunciation: basu no ōfuku tsuki de gozaimasu
            meaning: Yes, with the bus both ways.
          - target: 今日は強風でロープウェイが止まっています。
            pronunciation: kyō wa kyōfū de rōpuwei ga tomatte imasu
            meaning: The cable car is stopped by wind today.
      stopover:
        target: 白川郷で途中下車して金沢へ行けますか？
        pronunciation: shirakawagō de tochū gesha shite kanazawa e ikemasu ka
        audioText: シラカワゴウで途中下車して金沢へ行けますか？
        english: Can I stop off at Shirakawa-gō on the way to Kanazawa?
        responses:
          - target: 切符を二枚に分けてお取りします。
            pronunciation: kippu o nimai ni wakete otori shimasu
            meaning: I’ll book it as two tickets.
          - target: はい、荷物は向こうのターミナルに預けられます。
            pronunciation: hai, nimotsu wa mukō no tāminaru ni azukeraremasu
            meaning: Yes, and you can leave bags at the terminal there.
  masago:
    name: Masago Soba
    localName: まさごそば
    scenario: ramen_counter
    position: [36.1413, 137.2575]
    matchRadiusM: 80
    note: >-
      This small shop of 1938 is regarded as the origin of Takayama ramen. Order “chūka soba”, saying “nami” for regular or “ōmori” for
      large. Stock and soy are simmered in one pot, and the thin noodles soften fast, so start at once.
    phrases:
      bowl:
        target: 高山の中華そばを並で一杯ください。
        pronunciation: takayama no chūka soba o nami de ippai kudasai
        audioText: タカヤマの中華そばを並で一杯ください。
        english: One regular Takayama ramen, please.
        responses:
          - target: はい、細麺なのですぐできます。
            pronunciation: hai, hosomen na node sugu dekimasu
            audioText: はい、ほそめんなのですぐできます。
            meaning: Right. The noodles are thin, so it won’t be long.
          - target: 大盛りでなくていいですか？
            pronunciation: ōmori de nakute ii desu ka
            meaning: You don’t want the large?
      soba:
        target: ここで「そば」と言えばラーメンのことですか？
        pronunciation: koko de soba to ieba rāmen no koto desu ka
        english: Does “soba” mean ramen here?
        responses:
          - target: そう、高山ではそうなんです。
            pronunciation: sō, takayama de wa sō nan desu
            audioText: そう、タカヤマではそうなんです。
            meaning: Yes, it does in Takayama.
          - target: ええ、年越しにもこれを食べますよ。
            pronunciation: ē, toshikoshi ni mo kore o tabemasu yo
            meaning: Yes, we even eat this on New Year’s Eve.
      dark:
        target: スープの色が濃いですが、しょっぱいですか？
        pronunciation: sūpu no iro ga koi desu ga, shoppai desu ka
        english: The broth is dark. Is it salty?
        responses:
          - target: 見た目よりあっさりですよ。
            pronunciation: mitame yori assari desu yo
            meaning: It’s lighter than it looks.
          - target: 濃ければ薄めますから言ってください。
            pronunciation: kokereba usumemasu kara itte kudasai
            meaning: Tell me if it’s too strong and I’ll thin it.
      pot:
        isSmallTalk: true
        target: たれとスープを同じ鍋で煮るんですか？
        pronunciation: tare to sūpu o onaji nabe de niru n desu ka
        english: Do you simmer the sauce and stock in one pot?
        responses:
          - target: はい、それが高山のやり方です。
            pronunciation: hai, sore ga takayama no yarikata desu
            audioText: はい、それがタカヤマのやりかたです。
            meaning: Yes, that’s the Takayama way.
          - target: そうです。時間で味が少し変わります。
            pronunciation: sō desu. jikan de aji ga sukoshi kawarimasu
            meaning: Yes, so the taste shifts a little through the day.
  maruaki:
    name: Maruaki Hida Takayama
    localName: 丸明 飛騨高山店
    scenario: restaurant
    position: [36.1428, 137.2541]
    matchRadiusM: 70
    note: >-
      A butcher runs this grill, where you cook Hida beef at your own table. Put your name on the list by the door.
    phrases:
      platter:
        target: 飛騨牛の盛り合わせを二人前ください。
        pronunciation: hidagyū no moriawase o nininmae kudasai
        audioText: ヒダギュウの盛り合わせをににんまえください。
        english: The Hida beef platter for two, please.
        responses:
          - target: 焼き野菜も付いています。
            pronunciation: yakiyasai mo tsuite imasu
            meaning: It comes with vegetables to grill.
          - target: ご飯は別ですが、どうされますか？
            pronunciation: gohan wa betsu desu ga, dō saremasu ka
            meaning: Rice is separate. Would you like some?
      grade:
        target: 「最とび」とはどんなお肉ですか？
        pronunciation: saitobi to wa donna oniku desu ka
        audioText: 「さいとび」とはどんなお肉ですか？
        english: What kind of beef is “saitobi”?
        responses:
          - target: 霜降りが特に多い最上級です。
            pronunciation: shimofuri ga toku ni ōi saijōkyū desu
            meaning: The top grade, with the most marbling.
          - target: 脂が多いので、少しで満足できますよ。
            pronunciation: abura ga ōi node, sukoshi de manzoku dekimasu yo
            meaning: It’s very rich, so a little is enough.
      seconds:
        answerInput: number
        target: 片面を何秒くらい焼けばいいですか？
        pronunciation: katamen o nanbyō kurai yakeba ii desu ka
        audioText: 片面をなんびょうくらい焼けばいいですか？
        english: How many seconds should I grill each side?
        responses:
          - target: 薄いお肉は二十秒ほどです。
            pronunciation: usui oniku wa nijūbyō hodo desu
            meaning: About twenty for the thin slices.
          - target: 肉汁が浮いたら返してください。
            pronunciation: nikujū ga uitara kaeshite kudasai
            audioText: にくじゅうが浮いたら返してください。
            meaning: Turn it when the juices rise.
      flames:
        target: 脂で火が上がってしまいました。
        pronunciation: abura de hi ga agatte shimaimashita
        english: The fat has made the grill flare up.
        responses:
          - target: 火を弱めますね。
            pronunciation: hi o yowamemasu ne
            meaning: I’ll turn it down.
          - target: お肉を端に寄せてください。
            pronunciation: oniku o hashi ni yosete kudasai
            audioText: お肉をハシに寄せてください。
            meaning: Move the meat to the edge.
  hirayu-no-mori:
    name: Hirayu no Mori
    localName: ひらゆの森
    scenario: onsen
    position: [36.1892, 137.5513]
    matchRadiusM: 150
    note: >-
      Beside the bus terminal at Hirayu, this lodge has sixteen outdoor pools in the woods. Ask for “higaeri nyūyoku”, day bathing, and wash
      indoors before going out. The pools differ in heat, so test each, and leave time to dress before your bus.
    phrases:
      between-buses:
        target: バスの待ち時間が一時間ですが、入れますか？
        pronunciation: basu no machijikan ga ichijikan desu ga, hairemasu ka
        audioText: バスの待ち時間が一時間ですが、ハイれますか？
        english: I have an hour between buses. Is there time for a bath?
        responses:
          - target: ターミナルまで三分なので大丈夫です。
            pronunciation: tāminaru made sanpun na node daijōbu desu
            audioText: ターミナルまでさんぷんなので大丈夫です。
            meaning: Yes, the terminal is three minutes away.
          - target: はい、大きい荷物はこちらへどうぞ。
            pronunciation: hai, ōkii nimotsu wa kochira e dōzo
            meaning: Yes, leave large bags here.
      snow:
        target: 雪の日も露天は全部開いていますか？
        pronunciation: yuki no hi mo roten wa zenbu aite imasu ka
        audioText: 雪の日も露天は全部あいていますか？
        english: Are all the outdoor pools open when it snows?
        responses:
          - target: はい、通路が凍るのでご注意ください。
            pronunciation: hai, tsūro ga kōru node gochūi kudasai
            meaning: Yes, but take care on the icy paths.
          - target: 奥のいくつかは、ぬるくなっています。
            pronunciation: oku no ikutsuka wa, nuruku natte imasu
            meaning: A few at the far end have gone lukewarm.
      sulphur:
        target: 硫黄のにおいは服に残りますか？
        pronunciation: iō no nioi wa fuku ni nokorimasu ka
        english: Will the sulphur smell stay on my clothes?
        responses:
          - target: 少し残ることがあります。
            pronunciation: sukoshi nokoru koto ga arimasu
            meaning: It can linger a little.
          - target: 気になれば、最後にシャワーをどうぞ。
            pronunciation: ki ni nareba, saigo ni shawā o dōzo
            meaning: Shower at the end if it bothers you.
      flakes:
        isSmallTalk: true
        target: お湯に浮いている白いものは何ですか？
        pronunciation: oyu ni uite iru shiroi mono wa nan desu ka
        audioText: お湯に浮いている白いものはなんですか？
        english: What are the white flakes in the water?
        responses:
          - target: 湯の花です。温泉の成分ですよ。
            pronunciation: yunohana desu. onsen no seibun desu yo
            meaning: Mineral deposits from the spring.
          - target: 汚れではないので、ご安心ください。
            pronunciation: yogore de wa nai node, goanshin kudasai
            meaning: Don’t worry, it isn’t dirt.
