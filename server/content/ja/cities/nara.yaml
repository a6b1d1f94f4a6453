name: Nara
localName: 奈良
countryCode: JP
position: [34.6851, 135.8048]
radiusKm: 13
venues:
  todai-ji:
    name: Tōdai-ji
    localName: 東大寺
    kind: Temple
    scenario: shrine_temple
    position: [34.689, 135.8398]
    matchRadiusM: 250
    note: >-
      The fifteen-metre bronze Buddha was dedicated in 752 and sits in one of the world’s largest wooden halls. Photography is allowed, but
      tripods are not. Deer wander the approach, so keep your ticket out of their reach.
    phrases:
      nigatsudo:
        target: 二月堂へはどの道を上りますか？
        pronunciation: nigatsudō e wa dono michi o noborimasu ka
        audioText: ニガツドウへはどの道をのぼりますか？
        english: Which path goes up to Nigatsu-dō?
        responses:
          - target: 出口を左へ、石段を十分ほどです。
            pronunciation: deguchi o hidari e, ishidan o juppun hodo desu
            audioText: 出口を左へ、石段をじゅっぷんほどです。
            meaning: Left at the exit, then ten minutes up the steps.
          - target: 裏参道が静かでいいですよ。
            pronunciation: urasandō ga shizuka de ii desu yo
            meaning: The back approach is nice and quiet.
      pillar:
        target: 柱の穴は大人でもくぐれますか？
        pronunciation: hashira no ana wa otona de mo kuguremasu ka
        english: Can an adult get through the hole in the pillar?
        responses:
          - target: 細身の方なら、斜めにすれば通れます。
            pronunciation: hosomi no kata nara, naname ni sureba tōremasu
            audioText: 細身のかたなら、斜めにすれば通れます。
            meaning: If you’re slim and go in at an angle.
          - target: 無理はしないでくださいね。
            pronunciation: muri wa shinaide kudasai ne
            meaning: Please don’t force it.
      tile:
        target: 屋根の瓦を奉納したいです。
        pronunciation: yane no kawara o hōnō shitai desu
        english: I’d like to donate a roof tile.
        responses:
          - target: 筆でお名前と願い事をどうぞ。
            pronunciation: fude de onamae to negaigoto o dōzo
            meaning: Write your name and wish with the brush.
          - target: お国の言葉で構いません。
            pronunciation: okuni no kotoba de kamaimasen
            meaning: Your own language is fine.
      hands:
        isSmallTalk: true
        target: 大仏様の手にはどんな意味がありますか？
        pronunciation: daibutsu-sama no te ni wa donna imi ga arimasu ka
        audioText: だいぶつさまの手にはどんな意味がありますか？
        english: What do the Great Buddha’s hands mean?
        responses:
          - target: 右手は「恐れなくてよい」という意味です。
            pronunciation: migite wa osorenakute yoi to iu imi desu
            meaning: The right says “do not be afraid”.
          - target: 左手は願いをかなえる形です。
            pronunciation: hidarite wa negai o kanaeru katachi desu
            meaning: The left grants wishes.
      guardians:
        isSmallTalk: true
        target: 南大門の仁王像は誰の作ですか？
        pronunciation: nandaimon no niōzō wa dare no saku desu ka
        audioText: なんだいもんのにおう像は誰の作ですか？
        english: Who carved the guardians in the south gate?
        responses:
          - target: 運慶や快慶たちです。
            pronunciation: unkei ya kaikei-tachi desu
            audioText: うんけいやかいけいたちです。
            meaning: Unkei, Kaikei and their workshop.
          - target: 鎌倉時代の仏師が、二か月余りで造りました。
            pronunciation: kamakura jidai no busshi ga, nikagetsu amari de tsukurimashita
            audioText: 鎌倉時代のぶっしが、二か月余りで造りました。
            meaning: Thirteenth-century sculptors, in just over two months.
  nara-park:
    name: Nara Park
    localName: 奈良公園
    englishName: Nara Deer Park
    kind: Park
    scenario: outdoor_sight
    position: [34.685, 135.843]
    matchRadiusM: 500
    note: >-
      More than a thousand wild deer roam the park, and some bow for crackers. Feed them nothing else, and hand the crackers over quickly.
      Stags can be aggressive in autumn and does in early summer.
    phrases:
      crackers:
        target: 鹿せんべいを一束ください。
        pronunciation: shika senbei o hitotaba kudasai
        audioText: 鹿せんべいをひとたばください。
        english: One bundle of deer crackers, please.
        responses:
          - target: すぐ寄ってくるから、かばんに隠してね。
            pronunciation: sugu yotte kuru kara, kaban ni kakushite ne
            meaning: They’ll mob you, so hide them in your bag.
          - target: 小銭でお願いします。
            pronunciation: kozeni de onegai shimasu
            meaning: Coins, please.
      follow:
        target: 鹿がついて来ます。どうすればいいですか？
        pronunciation: shika ga tsuite kimasu. dō sureba ii desu ka
        english: The deer keep following me. What do I do?
        responses:
          - target: 両手を開いて見せてください。
            pronunciation: ryōte o hiraite misete kudasai
            audioText: 両手をひらいて見せてください。
            meaning: Show them your empty hands.
          - target: 走らずに、ゆっくり離れてください。
            pronunciation: hashirazu ni, yukkuri hanarete kudasai
            meaning: Walk away slowly, don’t run.
      bitten:
        target: 鹿にかまれました。
        pronunciation: shika ni kamaremashita
        english: A deer has bitten me.
        responses:
          - target: まず水でよく洗ってください。
            pronunciation: mazu mizu de yoku aratte kudasai
            meaning: First wash it well with water.
          - target: 血が出ていたら病院へ行きましょう。
            pronunciation: chi ga dete itara byōin e ikimashō
            meaning: If it’s bleeding, you should see a doctor.
      fawn:
        target: 子鹿に触ってもいいですか？
        pronunciation: kojika ni sawatte mo ii desu ka
        audioText: こじかに触ってもいいですか？
        english: May I touch the fawns?
        responses:
          - target: だめです。親が育てなくなります。
            pronunciation: dame desu. oya ga sodatenaku narimasu
            meaning: No, the mother may abandon them.
          - target: 母鹿が怒るので離れてください。
            pronunciation: hahajika ga okoru node hanarete kudasai
            audioText: ハハジカが怒るので離れてください。
            meaning: Keep back, or the mother will go for you.
  kasuga-taisha:
    name: Kasuga Taisha
    localName: 春日大社
    englishName: Kasuga Grand Shrine
    kind: Shrine
    scenario: shrine_temple
    position: [34.6814, 135.8484]
    matchRadiusM: 250
    note: >-
      Some three thousand stone and bronze lanterns line this shrine at the edge of an ancient forest. The outer court is free, and a fee
      takes you along the cloisters.
    phrases:
      dark-room:
        target: 灯籠がともる暗い部屋はどこですか？
        pronunciation: tōrō ga tomoru kurai heya wa doko desu ka
        audioText: とうろうがともる暗い部屋はどこですか？
        english: Where is the dark room with the lit lanterns?
        responses:
          - target: 特別参拝の順路にございます。
            pronunciation: tokubetsu sanpai no junro ni gozaimasu
            meaning: It’s on the paid inner route.
          - target: この先の黒い幕の中です。
            pronunciation: kono saki no kuroi maku no naka desu
            meaning: Behind the black curtain ahead.
      all-lit:
        target: 全部の灯籠に火が入るのはいつですか？
        pronunciation: zenbu no tōrō ni hi ga hairu no wa itsu desu ka
        audioText: 全部のとうろうに火が入るのはいつですか？
        english: When are all the lanterns lit?
        responses:
          - target: 二月の節分と、八月のお盆です。
            pronunciation: nigatsu no setsubun to, hachigatsu no obon desu
            meaning: In early February and mid-August.
          - target: 年に二回、万灯籠の夜です。
            pronunciation: nen ni nikai, mantōrō no yoru desu
            audioText: ねんに二回、まんとうろうの夜です。
            meaning: Twice a year, on the lantern festival nights.
      deer-fortune:
        target: 鹿みくじを一つお願いします。
        pronunciation: shika mikuji o hitotsu onegai shimasu
        english: One deer fortune, please.
        responses:
          - target: 木彫りと白い鹿がございます。
            pronunciation: kibori to shiroi shika ga gozaimasu
            meaning: There’s a wooden deer and a white one.
          - target: 鹿はお持ち帰りください。
            pronunciation: shika wa omochikaeri kudasai
            meaning: The deer is yours to keep.
      wisteria:
        target: 砂ずりの藤は咲いていますか？
        pronunciation: sunazuri no fuji wa saite imasu ka
        english: Is the trailing wisteria in flower?
        responses:
          - target: 四月の終わり頃が見頃です。
            pronunciation: shigatsu no owari goro ga migoro desu
            meaning: It’s best around the end of April.
          - target: ここは終わりましたが、植物園はまだ咲いています。
            pronunciation: koko wa owarimashita ga, shokubutsuen wa mada saite imasu
            meaning: It’s over here, but still out in the botanical garden.
  kofuku-ji:
    name: Kōfuku-ji
    localName: 興福寺
    kind: Temple
    scenario: shrine_temple
    position: [34.6832, 135.8318]
    matchRadiusM: 200
    note: >-
      The Fujiwara family’s temple has open grounds and separately ticketed halls. Ask for “Kokuhōkan” to see the three-faced Ashura, and
      put your camera away inside. The five-storey pagoda is under long-term repair, so check before planning a photograph.
    phrases:
      ashura:
        target: 阿修羅像はどの建物ですか？
        pronunciation: ashurazō wa dono tatemono desu ka
        audioText: あしゅら像はどの建物ですか？
        english: Which building has the Ashura statue?
        responses:
          - target: 国宝館です。
            pronunciation: kokuhōkan desu
            meaning: The National Treasure Hall.
          - target: このお堂ではなく、北隣です。
            pronunciation: kono odō de wa naku, kitadonari desu
            audioText: このお堂ではなく、きたどなりです。
            meaning: Not this hall, but the next one north.
      octagonal:
        target: 八角形の北円堂は開いていますか？
        pronunciation: hakkakkei no hokuendō wa aite imasu ka
        audioText: はっかっけいのホクエンドウはあいていますか？
        english: Is the northern octagonal hall open?
        responses:
          - target: 春と秋の特別公開だけです。
            pronunciation: haru to aki no tokubetsu kōkai dake desu
            meaning: Only for the spring and autumn openings.
          - target: 今週いっぱい開いています。
            pronunciation: konshū ippai aite imasu
            audioText: 今週いっぱいあいています。
            meaning: It’s open until the end of this week.
      pond:
        target: 猿沢池へ下りる階段はどこですか？
        pronunciation: sarusawa ike e oriru kaidan wa doko desu ka
        audioText: サルサワイケへ下りる階段はどこですか？
        english: Where are the steps down to Sarusawa pond?
        responses:
          - target: 塔のすぐ南です。
            pronunciation: tō no sugu minami desu
            meaning: Just south of the pagoda.
          - target: 南円堂の横からも下りられます。
            pronunciation: nan’endō no yoko kara mo oriraremasu
            audioText: なんえんどうの横からも下りられます。
            meaning: You can also go down beside the southern octagonal hall.
      repair:
        isSmallTalk: true
        target: 五重塔の修理はいつ終わりますか？
        pronunciation: gojūnotō no shūri wa itsu owarimasu ka
        audioText: ゴジュウノトウの修理はいつ終わりますか？
        english: When will the pagoda repairs be finished?
        responses:
          - target: まだ何年もかかります。
            pronunciation: mada nannen mo kakarimasu
            audioText: まだなんねんもかかります。
            meaning: Not for several years.
          - target: 当分先です。三重塔はご覧になれますよ。
            pronunciation: tōbun saki desu. sanjūnotō wa goran ni naremasu yo
            audioText: 当分先です。サンジュウノトウはご覧になれますよ。
            meaning: Not for a while, but you can see the three-storey one.
  horyu-ji:
    name: Hōryū-ji
    localName: 法隆寺
    kind: Temple
    scenario: shrine_temple
    position: [34.6143, 135.7344]
    matchRadiusM: 350
    note: >-
      The world’s oldest surviving wooden buildings stand at Ikaruga, south-west of Nara. One ticket covers the western precinct, the
      treasure gallery and the Hall of Dreams, so keep it handy.
    phrases:
      dreams:
        target: 夢殿もこの券で入れますか？
        pronunciation: yumedono mo kono ken de hairemasu ka
        audioText: ゆめどのもこの券でハイれますか？
        english: Does this ticket include the Hall of Dreams?
        responses:
          - target: はい、東へ五分ほど歩きます。
            pronunciation: hai, higashi e gofun hodo arukimasu
            audioText: はい、東へごふんほど歩きます。
            meaning: Yes, it’s five minutes’ walk east.
          - target: はい、なくさないでくださいね。
            pronunciation: hai, nakusanaide kudasai ne
            meaning: Yes, so don’t lose it.
      kudara:
        target: 百済観音はどこで拝めますか？
        pronunciation: kudara kannon wa doko de ogamemasu ka
        audioText: くだら観音はどこで拝めますか？
        english: Where can I see the Kudara Kannon?
        responses:
          - target: 大宝蔵院の中央です。
            pronunciation: daihōzōin no chūō desu
            audioText: だいほうぞういんの中央です。
            meaning: In the middle of the treasure gallery.
          - target: 順路の次の建物です。
            pronunciation: junro no tsugi no tatemono desu
            meaning: In the next building on the route.
      oldest:
        isSmallTalk: true
        target: 世界最古の木造建築はどれですか？
        pronunciation: sekai saiko no mokuzō kenchiku wa dore desu ka
        english: Which are the world’s oldest wooden buildings?
        responses:
          - target: この金堂と五重塔です。
            pronunciation: kono kondō to gojūnotō desu
            audioText: このこんどうとゴジュウノトウです。
            meaning: This main hall and the pagoda.
          - target: 回廊の中です。千三百年以上たっています。
            pronunciation: kairō no naka desu. sen sanbyakunen ijō tatte imasu
            meaning: Inside the cloister. They’re over 1,300 years old.
      clay:
        isSmallTalk: true
        target: 塔の中の泣いている像は何の場面ですか？
        pronunciation: tō no naka no naite iru zō wa nan no bamen desu ka
        audioText: 塔の中の泣いている像はなんの場面ですか？
        english: What scene do the weeping figures in the pagoda show?
        responses:
          - target: お釈迦様が亡くなる場面です。
            pronunciation: oshakasama ga nakunaru bamen desu
            meaning: The death of the Buddha.
          - target: 師を失って嘆く弟子たちです。
            pronunciation: shi o ushinatte nageku deshitachi desu
            meaning: Disciples grieving for their teacher.
  yakushi-ji:
    name: Yakushi-ji
    localName: 薬師寺
    kind: Temple
    scenario: shrine_temple
    position: [34.6684, 135.7843]
    matchRadiusM: 200
    note: >-
      Dedicated to the Buddha of healing, this temple has twin pagodas, one original and one rebuilt. Ask for “o-shakyō” to copy a sutra,
      the practice that paid for its restored halls. You trace over a model with a brush, so you need no Japanese, only a quiet hour.
    phrases:
      sutra:
        target: 漢字が書けなくてもお写経できますか？
        pronunciation: kanji ga kakenakute mo oshakyō dekimasu ka
        english: Can I copy a sutra if I can’t write kanji?
        responses:
          - target: お手本をなぞるだけです。
            pronunciation: otehon o nazoru dake desu
            meaning: You only trace the model.
          - target: はい、一時間ほど見てください。
            pronunciation: hai, ichijikan hodo mite kudasai
            meaning: Yes, allow about an hour.
      healing:
        target: 病気の家族のためにお参りしたいです。
        pronunciation: byōki no kazoku no tame ni omairi shitai desu
        english: I’d like to pray for a relative who is ill.
        responses:
          - target: 金堂のお薬師様へどうぞ。
            pronunciation: kondō no oyakushi-sama e dōzo
            audioText: こんどうのお薬師様へどうぞ。
            meaning: Go to the healing Buddha in the main hall.
          - target: 病気平癒のお守りもございます。
            pronunciation: byōki heiyu no omamori mo gozaimasu
            meaning: There are charms for recovery too.
      original:
        isSmallTalk: true
        target: 古いほうの塔は東と西、どちらですか？
        pronunciation: furui hō no tō wa higashi to nishi, dochira desu ka
        english: Which is the old pagoda, east or west?
        responses:
          - target: 東です。奈良時代のものです。
            pronunciation: higashi desu. nara jidai no mono desu
            meaning: The east. It’s from the eighth century.
          - target: 朱色でないほうです。
            pronunciation: shuiro de nai hō desu
            meaning: The one that isn’t vermilion.
      storeys:
        isSmallTalk: true
        target: 屋根が六つあるのに三重塔なんですか？
        pronunciation: yane ga muttsu aru no ni sanjūnotō nan desu ka
        audioText: 屋根が六つあるのにサンジュウノトウなんですか？
        english: It has six roofs, so why is it called three-storeyed?
        responses:
          - target: 小さい屋根は裳階という飾りです。
            pronunciation: chiisai yane wa mokoshi to iu kazari desu
            audioText: 小さい屋根はモコシという飾りです。
            meaning: The small ones are decorative skirt roofs.
          - target: 大きい屋根だけを数えるんです。
            pronunciation: ōkii yane dake o kazoeru n desu
            meaning: Only the big roofs count.
  toshodai-ji:
    name: Tōshōdai-ji
    localName: 唐招提寺
    kind: Temple
    scenario: shrine_temple
    position: [34.6756, 135.7848]
    matchRadiusM: 200
    note: >-
      The Chinese monk Ganjin founded this temple in 759, having gone blind in repeated attempts to reach Japan. View the main hall’s
      statues from the porch, without photographs. Ask for “Ganjin wajō no gobyō” to find his grave, and keep off the moss on the way.
    phrases:
      moss:
        target: 苔の庭と御廟はどちらですか？
        pronunciation: koke no niwa to gobyō wa dochira desu ka
        audioText: こけの庭とゴビョウはどちらですか？
        english: Which way are the moss garden and the tomb?
        responses:
          - target: 北東の土塀の奥です。
            pronunciation: hokutō no dobei no oku desu
            meaning: Beyond the earthen wall to the north-east.
          - target: この先です。苔は踏まないでください。
            pronunciation: kono saki desu. koke wa fumanaide kudasai
            audioText: この先です。コケは踏まないでください。
            meaning: Just ahead. Please keep off the moss.
      statue:
        target: 鑑真和上の像は拝観できますか？
        pronunciation: ganjin wajō no zō wa haikan dekimasu ka
        audioText: がんじんわじょうの像は拝観できますか？
        english: Can I see the statue of Ganjin?
        responses:
          - target: 国宝の像は六月の数日だけです。
            pronunciation: kokuhō no zō wa rokugatsu no sūjitsu dake desu
            audioText: 国宝の像は六月のすうじつだけです。
            meaning: The original is shown only for a few days in June.
          - target: お身代わりの像ならいつでもどうぞ。
            pronunciation: omigawari no zō nara itsu de mo dōzo
            meaning: The replica can be seen at any time.
      lotus:
        target: 蓮の花は午後でも見られますか？
        pronunciation: hasu no hana wa gogo de mo miraremasu ka
        audioText: ハスの花は午後でも見られますか？
        english: Can I see the lotus flowers in the afternoon?
        responses:
          - target: お昼には閉じてしまいます。
            pronunciation: ohiru ni wa tojite shimaimasu
            meaning: They close by midday.
          - target: 夏の朝にお越しください。
            pronunciation: natsu no asa ni okoshi kudasai
            meaning: Come on a summer morning.
      arms:
        isSmallTalk: true
        target: 千手観音の手は本当に千本ありますか？
        pronunciation: senju kannon no te wa hontō ni senbon arimasu ka
        audioText: せんじゅ観音の手は本当に千本ありますか？
        english: Does the Kannon really have a thousand arms?
        responses:
          - target: 今は九百五十三本です。
            pronunciation: ima wa kyūhyaku gojūsanbon desu
            meaning: It has 953 now.
          - target: もとは千本あったそうです。
            pronunciation: moto wa senbon atta sō desu
            meaning: It’s thought to have had a thousand originally.
  nara-national-museum:
    name: Nara National Museum
    localName: 奈良国立博物館
    scenario: museum
    position: [34.6834, 135.8365]
    matchRadiusM: 130
    note: >-
      This is Japan’s leading museum of Buddhist art. Ask whether “Butsuzōkan”, the sculpture hall, is open. For the autumn “Shōsōin-ten”,
      the showing of eighth-century treasures, book a timed ticket and shuffle along with the line at each case.
    phrases:
      shosoin:
        target: 正倉院展の券はここで買えますか？
        pronunciation: shōsōinten no ken wa koko de kaemasu ka
        audioText: しょうそういんてんの券はここで買えますか？
        english: Can I buy Shōsō-in exhibition tickets here?
        responses:
          - target: ネットかコンビニで事前にお求めください。
            pronunciation: netto ka konbini de jizen ni omotome kudasai
            meaning: Buy them ahead, online or at a convenience store.
          - target: 開催は秋の二週間ほどだけです。
            pronunciation: kaisai wa aki no nishūkan hodo dake desu
            meaning: It runs for only about two weeks in autumn.
      sculpture:
        target: 仏像館へは地下から行けますか？
        pronunciation: butsuzōkan e wa chika kara ikemasu ka
        english: Can I reach the sculpture hall underground?
        responses:
          - target: はい、地下回廊でつながっています。
            pronunciation: hai, chika kairō de tsunagatte imasu
            meaning: Yes, a corridor links the buildings.
          - target: ただいま仏像館は閉室しております。
            pronunciation: tadaima butsuzōkan wa heishitsu shite orimasu
            audioText: ただいま仏像館はヘイシツしております。
            meaning: The sculpture hall is closed at present.
      bronzes:
        target: 中国の青銅器の展示はどこですか？
        pronunciation: chūgoku no seidōki no tenji wa doko desu ka
        english: Where are the Chinese bronzes?
        responses:
          - target: 仏像館の奥の別館です。
            pronunciation: butsuzōkan no oku no bekkan desu
            meaning: In the annexe behind the sculpture hall.
          - target: 今日は公開しておりません。
            pronunciation: kyō wa kōkai shite orimasen
            meaning: They aren’t on view today.
      tell-apart:
        isSmallTalk: true
        target: 如来と菩薩はどうやって見分けるんですか？
        pronunciation: nyorai to bosatsu wa dō yatte miwakeru n desu ka
        audioText: 如来とボサツはどうやって見分けるんですか？
        english: How do I tell a buddha from a bodhisattva?
        responses:
          - target: 飾りを着けているのが菩薩です。
            pronunciation: kazari o tsukete iru no ga bosatsu desu
            audioText: 飾りを着けているのがぼさつです。
            meaning: Bodhisattvas wear jewellery.
          - target: 地下のパネルで説明しています。
            pronunciation: chika no paneru de setsumei shite imasu
            meaning: The panels downstairs explain it.
  isuien:
    name: Isui-en
    localName: 依水園
    kind: Garden
    scenario: outdoor_sight
    position: [34.6858, 135.8372]
    matchRadiusM: 90
    note: >-
      Two linked gardens borrow the roof of Tōdai-ji’s gate and the hills behind as scenery. A stone tied with cord means that the path
      beyond is closed, so turn back there. Keep your ticket for the small museum of ceramics and bronzes.
    phrases:
      lunch:
        target: 三秀亭で麦とろをいただけますか？
        pronunciation: sanshūtei de mugitoro o itadakemasu ka
        audioText: さんしゅうていで麦とろをいただけますか？
        english: Can I have barley rice with yam at the Sanshū-tei?
        responses:
          - target: お昼の時間にお出ししています。
            pronunciation: ohiru no jikan ni odashi shite imasu
            meaning: We serve it at lunchtime.
          - target: 今はお抹茶だけです。
            pronunciation: ima wa omatcha dake desu
            meaning: Only matcha at this hour.
      tied-stone:
        target: 縄で結んだ石は何の印ですか？
        pronunciation: nawa de musunda ishi wa nan no shirushi desu ka
        audioText: 縄で結んだ石はなんのしるしですか？
        english: What does the stone tied with cord mean?
        responses:
          - target: ここから先は入らないで、という印です。
            pronunciation: koko kara saki wa hairanaide, to iu shirushi desu
            audioText: ここから先は入らないで、というしるしです。
            meaning: It means go no further.
          - target: 通行止めです。別の道へどうぞ。
            pronunciation: tsūkōdome desu. betsu no michi e dōzo
            meaning: No entry. Take the other path.
      neighbour:
        target: 隣の吉城園とつながっていますか？
        pronunciation: tonari no yoshikien to tsunagatte imasu ka
        audioText: 隣のよしきえんとつながっていますか？
        english: Does it connect with Yoshiki-en next door?
        responses:
          - target: 別のお庭です。門を出て左です。
            pronunciation: betsu no oniwa desu. mon o dete hidari desu
            meaning: It’s a separate garden, out of the gate and left.
          - target: いいえ、入口が別になります。
            pronunciation: iie, iriguchi ga betsu ni narimasu
            meaning: No, it has its own entrance.
      borrowed:
        isSmallTalk: true
        target: 奥に見える屋根は東大寺ですか？
        pronunciation: oku ni mieru yane wa tōdaiji desu ka
        english: Is that roof in the distance Tōdai-ji?
        responses:
          - target: はい、南大門です。
            pronunciation: hai, nandaimon desu
            audioText: はい、なんだいもんです。
            meaning: Yes, the great south gate.
          - target: ええ、山と一緒に借景にしています。
            pronunciation: ē, yama to issho ni shakkei ni shite imasu
            meaning: Yes, it’s borrowed scenery, with the hills.
  nakatanidou:
    name: Nakatanidō
    localName: 中谷堂
    kind: Sweet Shop
    scenario: bakery
    position: [34.682, 135.8289]
    matchRadiusM: 40
    note: >-
      This corner shop is known for pounding rice cakes at astonishing speed. There is no timetable, as a batch is made when the last runs
      low. Keep the road clear while you watch.
    phrases:
      one:
        target: つきたてのよもぎ餅を一つください。
        pronunciation: tsukitate no yomogimochi o hitotsu kudasai
        english: One freshly pounded mugwort cake, please.
        responses:
          - target: すぐ食べますか？
            pronunciation: sugu tabemasu ka
            meaning: To eat now?
          - target: まだ温かいですよ。よくかんでくださいね。
            pronunciation: mada atatakai desu yo. yoku kande kudasai ne
            meaning: It’s still warm. Chew it well.
      pounding:
        answerInput: time
        target: 次の高速餅つきはいつですか？
        pronunciation: tsugi no kōsoku mochitsuki wa itsu desu ka
        english: When’s the next high-speed pounding?
        responses:
          - target: お米が蒸し上がったら始めます。
            pronunciation: okome ga mushiagattara hajimemasu
            audioText: おこめが蒸し上がったら始めます。
            meaning: As soon as the rice is steamed.
          - target: 今日の分はもう終わりました。
            pronunciation: kyō no bun wa mō owarimashita
            meaning: We’ve finished for the day.
      powder:
        target: 周りの黄色い粉は何ですか？
        pronunciation: mawari no kiiroi kona wa nan desu ka
        audioText: 周りの黄色い粉はなんですか？
        english: What’s the yellow powder on the outside?
        responses:
          - target: きな粉です。
            pronunciation: kinako desu
            audioText: きなこです。
            meaning: Roasted soya flour.
          - target: いった大豆の粉です。
            pronunciation: itta daizu no kona desu
            meaning: It’s ground roasted soya beans.
      film:
        target: 餅つきの動画を撮ってもいいですか？
        pronunciation: mochitsuki no dōga o totte mo ii desu ka
        english: May I film the pounding?
        responses:
          - target: どうぞ。線から出ないでください。
            pronunciation: dōzo. sen kara denaide kudasai
            meaning: Yes, but stay behind the line.
          - target: はい、お店の入口は空けてくださいね。
            pronunciation: hai, omise no iriguchi wa akete kudasai ne
            audioText: はい、お店の入口はあけてくださいね。
            meaning: Yes, but leave the shopfront clear.
  hiraso:
    name: Hirasō Nara
    localName: 平宗 奈良店
    scenario: sushi_bar
    position: [34.6807, 135.8313]
    matchRadiusM: 50
    note: >-
      Founded in Yoshino in 1861, Hirasō makes cured fish sushi wrapped in persimmon leaves. Ask for “kakinoha-zushi”, and unwrap each
      piece, as the leaf is not eaten. Choose a set with “chagayu” to try Nara’s tea porridge too.
    phrases:
      mixed:
        target: さばと鮭を半分ずつください。
        pronunciation: saba to sake o hanbun zutsu kudasai
        audioText: サバとサケを半分ずつください。
        english: Half mackerel and half salmon, please.
        responses:
          - target: 八個入りでよろしいですか？
            pronunciation: hakko iri de yoroshii desu ka
            audioText: ハッコ入りでよろしいですか？
            meaning: A box of eight?
          - target: 店内とお持ち帰り、どちらですか？
            pronunciation: tennai to omochikaeri, dochira desu ka
            meaning: To eat in or take away?
      leaf:
        target: 柿の葉も食べるんですか？
        pronunciation: kaki no ha mo taberu n desu ka
        english: Do I eat the persimmon leaf too?
        responses:
          - target: 葉はむいて召し上がってください。
            pronunciation: ha wa muite meshiagatte kudasai
            meaning: Peel it off first.
          - target: いいえ、香りと保存のためです。
            pronunciation: iie, kaori to hozon no tame desu
            meaning: No, it adds scent and helps the sushi to keep.
      porridge:
        target: 茶がゆの付いたセットはありますか？
        pronunciation: chagayu no tsuita setto wa arimasu ka
        english: Is there a set with tea porridge?
        responses:
          - target: はい、ほうじ茶で炊いております。
            pronunciation: hai, hōjicha de taite orimasu
            meaning: Yes, it’s cooked in roasted tea.
          - target: 三輪そうめん付きもございます。
            pronunciation: miwa sōmen tsuki mo gozaimasu
            audioText: みわそうめん付きもございます。
            meaning: There’s also one with Miwa noodles.
      tomorrow:
        target: 柿の葉ずしは明日でもおいしいですか？
        pronunciation: kakinohazushi wa ashita de mo oishii desu ka
        english: Will the leaf sushi still be good tomorrow?
        responses:
          - target: 一晩置くと味がなじみます。
            pronunciation: hitoban oku to aji ga najimimasu
            audioText: ひとばん置くと味がなじみます。
            meaning: The flavour settles overnight.
          - target: はい、涼しい所に置いてください。
            pronunciation: hai, suzushii tokoro ni oite kudasai
            meaning: Yes, keep it somewhere cool.
  harushika:
    name: Harushika Brewery
    localName: 今西清兵衛商店
    kind: Sake Brewery
    scenario: bar
    position: [34.6771, 135.8349]
    matchRadiusM: 50
    note: >-
      The Imanishi family has brewed Harushika sake in Naramachi since 1884. A small fee buys a tasting of about five kinds. Drivers and
      cyclists are not served.
    phrases:
      tasting:
        target: 春鹿のきき酒をお願いします。
        pronunciation: harushika no kikizake o onegai shimasu
        audioText: ハルシカのききざけをお願いします。
        english: The Harushika tasting, please.
        responses:
          - target: お車や自転車ではないですか？
            pronunciation: okuruma ya jitensha de wa nai desu ka
            meaning: You’re not driving or cycling?
          - target: 五種類を順にお出しします。
            pronunciation: goshurui o jun ni odashi shimasu
            meaning: We’ll pour five in turn.
      extra-dry:
        target: 超辛口はどれですか？
        pronunciation: chōkarakuchi wa dore desu ka
        audioText: ちょうからくちはどれですか？
        english: Which is the extra dry?
        responses:
          - target: 最初にお出ししたものです。
            pronunciation: saisho ni odashi shita mono desu
            meaning: The first one we poured.
          - target: この瓶です。お刺身に合いますよ。
            pronunciation: kono bin desu. osashimi ni aimasu yo
            meaning: This bottle. It’s good with sashimi.
      glass:
        target: 鹿の絵のグラスは持ち帰れますか？
        pronunciation: shika no e no gurasu wa mochikaeremasu ka
        english: Can I keep the glass with the deer on it?
        responses:
          - target: はい、お包みしますね。
            pronunciation: hai, otsutsumi shimasu ne
            meaning: Yes, I’ll wrap it.
          - target: あちらで販売しております。
            pronunciation: achira de hanbai shite orimasu
            meaning: They’re on sale over there.
      pickles:
        dietaryRestriction: alcohol
        target: 奈良漬にはアルコールが残っていますか？
        pronunciation: narazuke ni wa arukōru ga nokotte imasu ka
        audioText: ならづけにはアルコールが残っていますか？
        english: Is there alcohol left in the Nara pickles?
        responses:
          - target: はい、酒かすに漬けていますので。
            pronunciation: hai, sakekasu ni tsukete imasu node
            meaning: Yes, as they’re cured in sake lees.
            suitability: unsuitable
          - target: はい、お子様はお控えください。
            pronunciation: hai, okosama wa ohikae kudasai
            meaning: Yes, so they aren’t for children.
            suitability: unsuitable
  nara-hotel:
    name: Nara Hotel
    localName: 奈良ホテル
    scenario: hotel
    position: [34.68, 135.8343]
    matchRadiusM: 100
    note: >-
      This cypress-built hotel of 1909 has lodged emperors and Einstein. Non-residents are welcome in the tea lounge and bar, but the guest
      corridors are private.
    phrases:
      main-building:
        target: 木造の本館に泊まりたいです。
        pronunciation: mokuzō no honkan ni tomaritai desu
        english: I’d like to stay in the wooden main building.
        responses:
          - target: 一室ご用意できます。
            pronunciation: isshitsu goyōi dekimasu
            meaning: We have one room available.
          - target: 本日は新館のみでございます。
            pronunciation: honjitsu wa shinkan nomi de gozaimasu
            meaning: Only the new wing tonight.
      piano:
        target: アインシュタインが弾いたピアノはどこですか？
        pronunciation: ainshutain ga hiita piano wa doko desu ka
        english: Where is the piano that Einstein played?
        responses:
          - target: ロビーの「桜の間」にございます。
            pronunciation: robī no sakura no ma ni gozaimasu
            audioText: ロビーの「桜のま」にございます。
            meaning: In the Sakura room off the lobby.
          - target: こちらです。お手を触れないようお願いします。
            pronunciation: kochira desu. ote o furenai yō onegai shimasu
            meaning: Here. Please don’t touch it.
      porridge:
        target: 朝食に茶がゆを選べますか？
        pronunciation: chōshoku ni chagayu o erabemasu ka
        english: Can I choose tea porridge for breakfast?
        responses:
          - target: はい、茶がゆ定食がございます。
            pronunciation: hai, chagayu teishoku ga gozaimasu
            meaning: Yes, there’s a tea porridge set.
          - target: お席で係にお申し付けください。
            pronunciation: oseki de kakari ni omōshitsuke kudasai
            meaning: Just tell your waiter.
      fireplace:
        isSmallTalk: true
        target: 鳥居の付いた暖炉は今も使っていますか？
        pronunciation: torii no tsuita danro wa ima mo tsukatte imasu ka
        english: Is the fireplace with the shrine gate still used?
        responses:
          - target: 今は飾りとして残しております。
            pronunciation: ima wa kazari to shite nokoshite orimasu
            meaning: It’s kept as an ornament now.
          - target: いいえ、創業の頃の名残でございます。
            pronunciation: iie, sōgyō no koro no nagori de gozaimasu
            meaning: No, it’s a relic of our early days.
  kintetsu-nara-station:
    name: Kintetsu Nara Station
    localName: 近鉄奈良駅
    scenario: train_station
    position: [34.6844, 135.8276]
    matchRadiusM: 120
    note: >-
      This underground terminus is much nearer the park than the JR station. JR passes are not valid. For Kyoto or Namba, ask for “kyūkō” to
      travel on the plain fare, since the “tokkyū” needs a second ticket with a reserved seat.
    phrases:
      park:
        target: 鹿のいる公園へは何番出口ですか？
        pronunciation: shika no iru kōen e wa nanban deguchi desu ka
        audioText: 鹿のいる公園へはなんばん出口ですか？
        english: Which exit is for the deer park?
        responses:
          - target: 二番を出て、坂を上ってください。
            pronunciation: niban o dete, saka o nobotte kudasai
            meaning: Take exit two and walk uphill.
          - target: 東改札です。五分で鹿に会えますよ。
            pronunciation: higashi kaisatsu desu. gofun de shika ni aemasu yo
            audioText: 東改札です。ごふんで鹿に会えますよ。
            meaning: The east gates. You’ll meet deer in five minutes.
      aoniyoshi:
        target: 観光特急「あをによし」に空席はありますか？
        pronunciation: kankō tokkyū aoniyoshi ni kūseki wa arimasu ka
        english: Are there seats on the Aoniyoshi sightseeing train?
        responses:
          - target: 夕方の便に二席ございます。
            pronunciation: yūgata no bin ni niseki gozaimasu
            meaning: There are two on the late afternoon one.
          - target: 本日は運休日です。
            pronunciation: honjitsu wa unkyūbi desu
            meaning: It isn’t running today.
      saidaiji:
        target: 京都へは西大寺で乗り換えですか？
        pronunciation: kyōto e wa saidaiji de norikae desu ka
        audioText: 京都へはサイダイジで乗り換えですか？
        english: Do I change at Saidaiji for Kyoto?
        responses:
          - target: この急行は直通です。
            pronunciation: kono kyūkō wa chokutsū desu
            meaning: This express goes direct.
          - target: はい、これは難波行きですので。
            pronunciation: hai, kore wa nanba yuki desu node
            audioText: はい、これはナンバゆきですので。
            meaning: Yes, as this one is for Namba.
      fountain:
        target: 行基さんの噴水はどこですか？
        pronunciation: gyōki-san no funsui wa doko desu ka
        audioText: ぎょうきさんの噴水はどこですか？
        english: Where is the fountain with the monk Gyōki?
        responses:
          - target: 地上の駅前広場です。
            pronunciation: chijō no ekimae hiroba desu
            meaning: In the square at street level.
          - target: 商店街の入口の横です。
            pronunciation: shōtengai no iriguchi no yoko desu
            meaning: Beside the entrance to the arcade.
