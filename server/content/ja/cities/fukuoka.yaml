name: Fukuoka
localName: 福岡
countryCode: JP
position: [33.5902, 130.4017]
radiusKm: 18
venues:
  hakata-station:
    name: Hakata Station
    localName: 博多駅
    scenario: train_station
    position: [33.5898, 130.4207]
    matchRadiusM: 220
    note: >-
      Fukuoka’s main station is called Hakata. The Hakata exit faces the centre and the bus terminal, and the Chikushi exit is on the bullet
      train side. The airport is two metro stops away.
    phrases:
      chikushi:
        target: 筑紫口はこちら側ですか？
        pronunciation: chikushiguchi wa kochiragawa desu ka
        audioText: チクシグチはこちら側ですか？
        english: Is the Chikushi exit on this side?
        responses:
          - target: こちらは博多口です。反対側へどうぞ。
            pronunciation: kochira wa hakataguchi desu. hantaigawa e dōzo
            audioText: こちらはハカタグチです。反対側へどうぞ。
            meaning: This is the Hakata exit. Go to the other side.
          - target: はい、新幹線の改札の先です。
            pronunciation: hai, shinkansen no kaisatsu no saki desu
            meaning: Yes, past the bullet train gates.
      yufuin:
        target: 「ゆふいんの森」の指定席は取れますか？
        pronunciation: yufuin no mori no shiteiseki wa toremasu ka
        english: Can I get a seat on the Yufuin no Mori?
        responses:
          - target: 午後の便なら残っています。
            pronunciation: gogo no bin nara nokotte imasu
            meaning: There are some on the afternoon train.
          - target: 満席です。特急「ゆふ」はいかがですか？
            pronunciation: manseki desu. tokkyū yufu wa ikaga desu ka
            meaning: It’s full. How about the ordinary Yufu express?
      nagasaki:
        target: 長崎へは武雄温泉で乗り換えですか？
        pronunciation: nagasaki e wa takeo onsen de norikae desu ka
        audioText: 長崎へはタケオ温泉で乗り換えですか？
        english: Do I change at Takeo-Onsen for Nagasaki?
        responses:
          - target: はい、同じホームの向かい側です。
            pronunciation: hai, onaji hōmu no mukaigawa desu
            meaning: Yes, just across the platform.
          - target: はい、切符は通しで買えます。
            pronunciation: hai, kippu wa tōshi de kaemasu
            meaning: Yes, and you can buy a through ticket.
      nanzoin:
        target: 南蔵院の涅槃像へはどの電車ですか？
        pronunciation: nanzōin no nehanzō e wa dono densha desu ka
        audioText: なんぞういんのねはんぞうへはどの電車ですか？
        english: Which train goes to the reclining Buddha at Nanzō-in?
        responses:
          - target: 福北ゆたか線です。
            pronunciation: fukuhoku yutakasen desu
            audioText: ふくほくゆたか線です。
            meaning: The Fukuhoku Yutaka line.
          - target: 八番線から二十五分ほどです。
            pronunciation: hachibansen kara nijūgofun hodo desu
            audioText: 八番線からにじゅうごふんほどです。
            meaning: From platform eight, about twenty-five minutes.
  fukuoka-airport:
    name: Fukuoka Airport
    localName: 福岡空港
    scenario: airport
    position: [33.585, 130.444]
    matchRadiusM: 1500
    note: >-
      The metro stops only at the domestic terminal, and a free shuttle crosses to the international one. Ask for “kokusaisen” for
      international flights or “kokunaisen” for domestic, and tell a taxi driver which before setting off.
    phrases:
      metro:
        target: 国際線から地下鉄の駅へはどう行きますか？
        pronunciation: kokusaisen kara chikatetsu no eki e wa dō ikimasu ka
        english: How do I get from the international terminal to the metro?
        responses:
          - target: 無料の連絡バスで国内線へどうぞ。
            pronunciation: muryō no renraku basu de kokunaisen e dōzo
            meaning: Take the free shuttle to the domestic terminal.
          - target: 博多駅なら直行バスもあります。
            pronunciation: hakata eki nara chokkō basu mo arimasu
            meaning: For Hakata Station there’s also a direct bus.
      dazaifu:
        target: ここから太宰府へ直接行けますか？
        pronunciation: koko kara dazaifu e chokusetsu ikemasu ka
        audioText: ここからダザイフへ直接行けますか？
        english: Can I go straight to Dazaifu from here?
        responses:
          - target: 国際線からバスで三十分ほどです。
            pronunciation: kokusaisen kara basu de sanjuppun hodo desu
            audioText: 国際線からバスでさんじゅっぷんほどです。
            meaning: About thirty minutes by bus from the international terminal.
          - target: はい、「旅人」というバスです。
            pronunciation: hai, tabito to iu basu desu
            audioText: はい、「たびと」というバスです。
            meaning: Yes, on the bus called Tabito.
      roe:
        target: 明太子は手荷物で持ち込めますか？
        pronunciation: mentaiko wa tenimotsu de mochikomemasu ka
        audioText: メンタイコは手荷物で持ち込めますか？
        english: Can I take spicy cod roe in my hand luggage?
        responses:
          - target: 国内線なら問題ありません。
            pronunciation: kokunaisen nara mondai arimasen
            meaning: It’s no problem on domestic flights.
          - target: 国際線は保冷剤ごとお預けください。
            pronunciation: kokusaisen wa horeizai goto oazuke kudasai
            meaning: For international flights, check it in with its ice pack.
      ramen:
        target: 最後に豚骨ラーメンを食べられる所はありますか？
        pronunciation: saigo ni tonkotsu rāmen o taberareru tokoro wa arimasu ka
        audioText: 最後にとんこつラーメンを食べられる所はありますか？
        english: Is there somewhere for one last pork-bone ramen?
        responses:
          - target: 国内線の三階にお店が並んでいます。
            pronunciation: kokunaisen no sangai ni omise ga narande imasu
            audioText: 国内線のさんがいにお店が並んでいます。
            meaning: There’s a row of shops on level three of the domestic terminal.
          - target: 出国後のフードコートにもございます。
            pronunciation: shukkokugo no fūdo kōto ni mo gozaimasu
            meaning: There’s some in the food court after passport control too.
  dazaifu-tenmangu:
    name: Dazaifu Tenmangū
    localName: 太宰府天満宮
    kind: Shrine
    scenario: shrine_temple
    position: [33.5215, 130.5349]
    matchRadiusM: 250
    note: >-
      The shrine stands over the grave of the exiled scholar Sugawara no Michizane, now the god of learning. Bow twice, clap twice and bow
      again, and ask for a “gakugyō” charm if someone has exams. On the approach, order “umegae-mochi” hot from the iron.
    phrases:
      exam-charm:
        target: 学業のお守りはどこで受けられますか？
        pronunciation: gakugyō no omamori wa doko de ukeraremasu ka
        english: Where can I get a charm for success in studies?
        responses:
          - target: あちらの授与所です。
            pronunciation: achira no juyosho desu
            audioText: あちらのじゅよしょです。
            meaning: At the charm counter over there.
          - target: こちらです。受験用ですか？
            pronunciation: kochira desu. juken’yō desu ka
            meaning: Right here. Is it for an entrance exam?
      flying-plum:
        target: 飛梅はどの木ですか？
        pronunciation: tobiume wa dono ki desu ka
        audioText: トビウメはどの木ですか？
        english: Which tree is the Flying Plum?
        responses:
          - target: 本殿に向かって右の木です。
            pronunciation: honden ni mukatte migi no ki desu
            meaning: The one on the right as you face the main hall.
          - target: あれです。京都から飛んできたと伝わります。
            pronunciation: are desu. kyōto kara tonde kita to tsutawarimasu
            meaning: That one. Legend says it flew here from Kyoto.
      mochi:
        target: 焼きたての梅ヶ枝餅はどこで買えますか？
        pronunciation: yakitate no umegae mochi wa doko de kaemasu ka
        audioText: 焼きたてのウメガエモチはどこで買えますか？
        english: Where can I buy hot plum-branch rice cakes?
        responses:
          - target: 参道のどのお店でも焼いています。
            pronunciation: sandō no dono omise de mo yaite imasu
            meaning: Shops all along the approach grill them.
          - target: 本殿の裏の茶屋にもありますよ。
            pronunciation: honden no ura no chaya ni mo arimasu yo
            meaning: The teahouses behind the shrine have them too.
      bridges:
        isSmallTalk: true
        target: 三つの橋にはどんな意味がありますか？
        pronunciation: mittsu no hashi ni wa donna imi ga arimasu ka
        english: What do the three bridges stand for?
        responses:
          - target: 過去、現在、未来です。
            pronunciation: kako, genzai, mirai desu
            meaning: Past, present and future.
          - target: 渡ると心身が清められます。
            pronunciation: wataru to shinshin ga kiyomeraremasu
            meaning: Crossing them purifies body and mind.
      bullfinch:
        isSmallTalk: true
        target: この木彫りの鳥は何ですか？
        pronunciation: kono kibori no tori wa nan desu ka
        audioText: この木彫りの鳥はなんですか？
        english: What is this carved wooden bird?
        responses:
          - target: うそという鳥です。
            pronunciation: uso to iu tori desu
            meaning: A bullfinch.
          - target: 悪いことをうそに変えてくれる縁起物です。
            pronunciation: warui koto o uso ni kaete kureru engimono desu
            meaning: A lucky charm that turns bad things into lies.
  kyushu-national-museum:
    name: Kyushu National Museum
    localName: 九州国立博物館
    scenario: museum
    position: [33.5183, 130.5384]
    matchRadiusM: 130
    note: >-
      This great wave of glass tells Japan’s history through its exchanges with Asia. From the shrine, ask for “Kyūhaku” and take the
      escalator tunnel. At the desk, “bunka kōryū ten” is the main gallery, while special exhibitions need a different ticket.
    phrases:
      exchange:
        answerInput: number
        target: 文化交流展は何階ですか？
        pronunciation: bunka kōryūten wa nangai desu ka
        audioText: 文化交流展はなんがいですか？
        english: Which floor is the cultural exchange gallery?
        responses:
          - target: 四階です。
            pronunciation: yonkai desu
            meaning: Level four.
          - target: 長いエスカレーターで一番上へどうぞ。
            pronunciation: nagai esukarētā de ichiban ue e dōzo
            audioText: 長いエスカレーターでいちばんうえへどうぞ。
            meaning: Take the long escalators to the top.
      tunnel:
        target: 天満宮へ戻る虹のトンネルはどこですか？
        pronunciation: tenmangū e modoru niji no tonneru wa doko desu ka
        english: Where is the rainbow tunnel back to the shrine?
        responses:
          - target: 正面を出てまっすぐです。
            pronunciation: shōmen o dete massugu desu
            meaning: Straight on from the main doors.
          - target: あちらです。閉館後は通れません。
            pronunciation: achira desu. heikango wa tōremasen
            meaning: Over there. It shuts after closing time.
      ajippa:
        target: 子どもがアジアの楽器で遊べる部屋はどこですか？
        pronunciation: kodomo ga ajia no gakki de asoberu heya wa doko desu ka
        english: Where can children play with Asian instruments?
        responses:
          - target: 一階の「あじっぱ」です。
            pronunciation: ikkai no ajippa desu
            meaning: In Ajippa, on the ground floor.
          - target: 入口の横で、無料です。
            pronunciation: iriguchi no yoko de, muryō desu
            meaning: By the entrance, and it’s free.
      mongol:
        isSmallTalk: true
        target: 元寇の船の遺物はありますか？
        pronunciation: genkō no fune no ibutsu wa arimasu ka
        audioText: げんこうの船の遺物はありますか？
        english: Are there finds from the Mongol invasion fleet?
        responses:
          - target: 海底から出たいかりの石がございます。
            pronunciation: kaitei kara deta ikari no ishi ga gozaimasu
            meaning: There are anchor stones from the seabed.
          - target: 中世のコーナーをご覧ください。
            pronunciation: chūsei no kōnā o goran kudasai
            meaning: Look in the medieval section.
  kushida-shrine:
    name: Kushida Shrine
    localName: 櫛田神社
    kind: Shrine
    scenario: shrine_temple
    position: [33.593, 130.4106]
    matchRadiusM: 90
    note: >-
      Hakata’s guardian shrine is the starting point of July’s Yamakasa race, run with one-tonne floats. Locals call it “Okushida-san”. Pray
      at the main hall first, then ask for the “kazariyama”, the tall float on show for most of the year.
    phrases:
      float:
        target: 飾り山笠はどこで見られますか？
        pronunciation: kazari yamakasa wa doko de miraremasu ka
        audioText: 飾りヤマカサはどこで見られますか？
        english: Where can I see the decorated festival float?
        responses:
          - target: 本殿の裏手です。
            pronunciation: honden no urate desu
            meaning: Behind the main hall.
          - target: 六月は作り替えのため、ありません。
            pronunciation: rokugatsu wa tsukurikae no tame, arimasen
            meaning: In June it’s away being remade.
      race:
        target: 追い山は朝の何時に始まりますか？
        pronunciation: oiyama wa asa no nanji ni hajimarimasu ka
        audioText: オイヤマは朝のなんじに始まりますか？
        english: How early does the float race start?
        responses:
          - target: 四時五十九分です。
            pronunciation: yoji gojūkyūfun desu
            audioText: よじごじゅうきゅうふんです。
            meaning: At 4.59.
          - target: 夜明け前です。沿道は三時には埋まります。
            pronunciation: yoake mae desu. endō wa sanji ni wa umarimasu
            meaning: Before dawn. The streets are full by three.
      stones:
        target: 力石を持ち上げてみてもいいですか？
        pronunciation: chikaraishi o mochiagete mite mo ii desu ka
        audioText: ちからいしを持ち上げてみてもいいですか？
        english: May I try lifting a strength stone?
        responses:
          - target: 試し用の石だけにしてください。
            pronunciation: tameshiyō no ishi dake ni shite kudasai
            meaning: Only the one set aside for trying.
          - target: それは力士の奉納なので、ご遠慮ください。
            pronunciation: sore wa rikishi no hōnō na node, goenryo kudasai
            meaning: Not that one. It’s a sumo wrestler’s offering.
      zodiac:
        isSmallTalk: true
        target: 門の天井の円盤は何ですか？
        pronunciation: mon no tenjō no enban wa nan desu ka
        audioText: 門の天井の円盤はなんですか？
        english: What’s the disc on the ceiling of the gate?
        responses:
          - target: 今年の縁起のいい方角を示しています。
            pronunciation: kotoshi no engi no ii hōgaku o shimeshite imasu
            meaning: It shows this year’s lucky direction.
          - target: 干支の盤で、大みそかに矢印を回します。
            pronunciation: eto no ban de, ōmisoka ni yajirushi o mawashimasu
            audioText: えとの盤で、大みそかに矢印を回します。
            meaning: A zodiac dial. The arrow is turned on New Year’s Eve.
  tocho-ji:
    name: Tōchō-ji
    localName: 東長寺
    kind: Temple
    scenario: shrine_temple
    position: [33.5951, 130.4142]
    matchRadiusM: 80
    note: >-
      Said to have been founded by Kūkai in 806, this temple houses a wooden seated Buddha almost eleven metres high. Ask for the
      “Daibutsu”, which is upstairs, and put your camera away there. In the pitch-dark passage beneath it, keep a hand on the rail.
    phrases:
      buddha:
        target: 福岡大仏は二階ですか？
        pronunciation: fukuoka daibutsu wa nikai desu ka
        english: Is the Fukuoka Great Buddha upstairs?
        responses:
          - target: はい、右の階段からどうぞ。
            pronunciation: hai, migi no kaidan kara dōzo
            meaning: Yes, by the stairs on the right.
          - target: はい、撮影はできません。
            pronunciation: hai, satsuei wa dekimasen
            meaning: Yes, and no photography.
      hell:
        target: 地獄極楽めぐりは怖いですか？
        pronunciation: jigoku gokuraku meguri wa kowai desu ka
        english: Is the hell and paradise passage frightening?
        responses:
          - target: 地獄の絵のあと、真っ暗になります。
            pronunciation: jigoku no e no ato, makkura ni narimasu
            meaning: After the pictures of hell it goes pitch dark.
          - target: 小さいお子さんは泣くこともあります。
            pronunciation: chiisai okosan wa naku koto mo arimasu
            meaning: Small children sometimes cry.
      ring:
        target: 暗闇の中の輪はどの辺ですか？
        pronunciation: kurayami no naka no wa wa dono hen desu ka
        audioText: 暗闇の中の輪はどのヘンですか？
        english: Whereabouts in the dark is the ring?
        responses:
          - target: 壁を触りながら探してください。
            pronunciation: kabe o sawarinagara sagashite kudasai
            meaning: Feel along the wall for it.
          - target: それは内緒です。触れば極楽に行けますよ。
            pronunciation: sore wa naisho desu. sawareba gokuraku ni ikemasu yo
            meaning: That’s a secret. Touch it and you’ll reach paradise.
      graves:
        isSmallTalk: true
        target: あの大きな石塔は誰のお墓ですか？
        pronunciation: ano ōkina sekitō wa dare no ohaka desu ka
        english: Whose graves are those big stone towers?
        responses:
          - target: 福岡藩主の黒田家です。
            pronunciation: fukuoka hanshu no kurodake desu
            audioText: 福岡藩主のくろだけです。
            meaning: The Kuroda family, lords of Fukuoka.
          - target: 三人のお殿様のお墓です。
            pronunciation: sannin no otonosama no ohaka desu
            meaning: Three of the local lords.
  ohori-park:
    name: Ōhori Park
    localName: 大濠公園
    kind: Park
    scenario: outdoor_sight
    position: [33.5862, 130.3764]
    matchRadiusM: 450
    note: >-
      The lake was once part of the castle’s moat, and a chain of bridges crosses it by way of three islands. The path round it has separate
      lanes for walkers, runners and cyclists.
    phrases:
      castle:
        target: 福岡城の跡はどちらですか？
        pronunciation: fukuokajō no ato wa dochira desu ka
        english: Which way are the ruins of Fukuoka Castle?
        responses:
          - target: 東隣の舞鶴公園です。
            pronunciation: higashidonari no maizuru kōen desu
            audioText: ひがしどなりのまいづる公園です。
            meaning: In Maizuru Park, next door to the east.
          - target: あちらです。天守台から街が見えますよ。
            pronunciation: achira desu. tenshudai kara machi ga miemasu yo
            meaning: That way. There’s a city view from the keep’s base.
      swan:
        target: 白鳥のボートを借りたいです。
        pronunciation: hakuchō no bōto o karitai desu
        english: I’d like to hire a swan boat.
        responses:
          - target: 三十分単位です。何名様ですか？
            pronunciation: sanjuppun tan’i desu. nanmei-sama desu ka
            audioText: さんじゅっぷん単位です。なんめい様ですか？
            meaning: It’s by the half-hour. How many of you?
          - target: 風が強いので今日は出せません。
            pronunciation: kaze ga tsuyoi node kyō wa dasemasen
            meaning: It’s too windy today.
      lap:
        target: 池を一周すると何キロですか？
        pronunciation: ike o isshū suru to nankiro desu ka
        audioText: 池を一周するとなんキロですか？
        english: How far is one lap of the lake?
        responses:
          - target: ちょうど二キロです。
            pronunciation: chōdo nikiro desu
            meaning: Exactly two kilometres.
          - target: 歩いて三十分くらいですね。
            pronunciation: aruite sanjuppun kurai desu ne
            audioText: 歩いてさんじゅっぷんくらいですね。
            meaning: About thirty minutes’ walk.
      pumpkin:
        target: 草間彌生のかぼちゃはどこですか？
        pronunciation: kusama yayoi no kabocha wa doko desu ka
        audioText: くさまやよいのかぼちゃはどこですか？
        english: Where is Yayoi Kusama’s pumpkin?
        responses:
          - target: 市の美術館の屋外です。
            pronunciation: shi no bijutsukan no okugai desu
            meaning: Outside the city art museum.
          - target: 池の南東の、階段の上です。
            pronunciation: ike no nantō no, kaidan no ue desu
            meaning: Up the steps south-east of the lake.
  fukuoka-tower:
    name: Fukuoka Tower
    localName: 福岡タワー
    kind: Tower
    scenario: attraction
    position: [33.5933, 130.3515]
    note: >-
      The mirrored 234-metre tower stands by Momochi beach and looks over Hakata Bay. Ask for “tenbōshitsu”, the observation room, and wait
      for the attendant to show you into the lift. The seasonal lights are on the outside, so see them from the street afterwards.
    phrases:
      beach:
        target: ももち浜へはすぐ出られますか？
        pronunciation: momochihama e wa sugu deraremasu ka
        audioText: ももちハマへはすぐ出られますか？
        english: Is it easy to get to Momochi beach?
        responses:
          - target: 北側の道を渡ってすぐです。
            pronunciation: kitagawa no michi o watatte sugu desu
            meaning: It’s just across the road to the north.
          - target: はい、夕日がきれいですよ。
            pronunciation: hai, yūhi ga kirei desu yo
            meaning: Yes, and the sunset is lovely.
      lock:
        target: ハートの鍵はどこに付ければいいですか？
        pronunciation: hāto no kagi wa doko ni tsukereba ii desu ka
        english: Where do we attach the heart padlock?
        responses:
          - target: 展望室の専用フェンスです。
            pronunciation: tenbōshitsu no sen’yō fensu desu
            meaning: On the special fence in the observatory.
          - target: 一つ下の階へどうぞ。
            pronunciation: hitotsu shita no kai e dōzo
            audioText: ひとつしたの階へどうぞ。
            meaning: One floor down.
      island:
        isSmallTalk: true
        target: 湾の中に見える島は何ですか？
        pronunciation: wan no naka ni mieru shima wa nan desu ka
        audioText: 湾の中に見える島はなんですか？
        english: What’s that island in the bay?
        responses:
          - target: 能古島です。
            pronunciation: nokonoshima desu
            audioText: のこのしまです。
            meaning: Nokonoshima.
          - target: 奥は金印が見つかった志賀島です。
            pronunciation: oku wa kin’in ga mitsukatta shikanoshima desu
            audioText: 奥はキンインが見つかったしかのしまです。
            meaning: The far one is Shikanoshima, where the gold seal was found.
      lights:
        isSmallTalk: true
        target: 今月のイルミネーションは何の絵ですか？
        pronunciation: kongetsu no iruminēshon wa nan no e desu ka
        audioText: 今月のイルミネーションはなんの絵ですか？
        english: What’s this month’s light display?
        responses:
          - target: 桜です。
            pronunciation: sakura desu
            meaning: Cherry blossom.
          - target: 天の川です。外からご覧ください。
            pronunciation: amanogawa desu. soto kara goran kudasai
            audioText: あまのがわです。外からご覧ください。
            meaning: The Milky Way. You see it from outside.
  nakasu-yatai:
    name: Nakasu Yatai Stalls
    localName: 中洲屋台街
    kind: Food Stalls
    scenario: izakaya
    position: [33.5903, 130.4083]
    matchRadiusM: 120
    note: >-
      Food stalls are wheeled out along the river each evening, seating about ten people elbow to elbow. Check that prices are posted, order
      a drink and a dish each, and leave when you finish. They have no toilets.
    phrases:
      seats:
        target: 屋台は初めてです。どこに座ればいいですか？
        pronunciation: yatai wa hajimete desu. doko ni suwareba ii desu ka
        english: It’s my first food stall. Where should I sit?
        responses:
          - target: そこの角に詰めて座って。
            pronunciation: soko no kado ni tsumete suwatte
            audioText: そこのかどに詰めて座って。
            meaning: Squeeze in at that corner.
          - target: 今いっぱいやけん、ちょっと待っとって。
            pronunciation: ima ippai yaken, chotto mattotte
            meaning: We’re full, so hang on a bit.
      omelette:
        target: 明太卵焼きをください。
        pronunciation: mentai tamagoyaki o kudasai
        audioText: めんたい卵焼きをください。
        english: A spicy cod roe omelette, please.
        responses:
          - target: ちょっと辛いけど、よか？
            pronunciation: chotto karai kedo, yoka
            audioText: ちょっとからいけど、よか？
            meaning: It’s a bit hot. All right?
          - target: はいよ。飲み物は？
            pronunciation: hai yo. nomimono wa
            meaning: Coming up. And to drink?
      fried-ramen:
        target: 焼きラーメンはできますか？
        pronunciation: yaki rāmen wa dekimasu ka
        english: Do you do fried ramen?
        responses:
          - target: できるよ。豚骨スープで炒めるとよ。
            pronunciation: dekiru yo. tonkotsu sūpu de itameru to yo
            audioText: できるよ。とんこつスープで炒めるとよ。
            meaning: We do. It’s fried with pork broth.
          - target: うちは汁のラーメンだけです。
            pronunciation: uchi wa shiru no rāmen dake desu
            meaning: Only ramen in soup here.
      rain:
        target: 雨の日も屋台は出ますか？
        pronunciation: ame no hi mo yatai wa demasu ka
        english: Do the stalls open when it rains?
        responses:
          - target: 小雨ならやっとるよ。
            pronunciation: kosame nara yattoru yo
            meaning: We open in light rain.
          - target: 風が強い日は休みます。
            pronunciation: kaze ga tsuyoi hi wa yasumimasu
            meaning: We stay shut on windy days.
  ichiran-honten:
    name: Ichiran Sōhonten
    localName: 一蘭 本社総本店
    scenario: ramen_counter
    position: [33.5932, 130.4046]
    matchRadiusM: 50
    note: >-
      The lantern-hung head shop of the chain with one-person booths. You mark your preferences on a form, and the bowl arrives from under a
      bamboo blind.
    phrases:
      form:
        target: オーダー用紙の英語版はありますか？
        pronunciation: ōdā yōshi no eigoban wa arimasu ka
        english: Is there an English order form?
        responses:
          - target: 裏面をご覧ください。
            pronunciation: uramen o goran kudasai
            audioText: うらめんをご覧ください。
            meaning: Look on the back.
          - target: こちらに丸を付けてください。
            pronunciation: kochira ni maru o tsukete kudasai
            meaning: Circle your choices on this one.
      red-sauce:
        target: 赤い秘伝のたれはどのくらい辛いですか？
        pronunciation: akai hiden no tare wa dono kurai karai desu ka
        audioText: 赤い秘伝のたれはどのくらいからいですか？
        english: How hot is the secret red sauce?
        responses:
          - target: 基本の量で、少し辛い程度です。
            pronunciation: kihon no ryō de, sukoshi karai teido desu
            audioText: 基本の量で、少しからい程度です。
            meaning: The standard amount is mildly hot.
          - target: 初めてなら半分がおすすめです。
            pronunciation: hajimete nara hanbun ga osusume desu
            meaning: We suggest half for your first time.
      divider:
        target: 隣との仕切りは外せますか？
        pronunciation: tonari to no shikiri wa hazusemasu ka
        english: Can we open the partition between us?
        responses:
          - target: はい、手前に畳めます。
            pronunciation: hai, temae ni tatamemasu
            meaning: Yes, it folds back.
          - target: その席は固定なんです。
            pronunciation: sono seki wa kotei nan desu
            meaning: That one is fixed.
      plate:
        target: 替え玉のプレートはどこに置けばいいですか？
        pronunciation: kaedama no purēto wa doko ni okeba ii desu ka
        english: Where do I put the noodle refill plate?
        responses:
          - target: テーブルの奥のボタンの上です。
            pronunciation: tēburu no oku no botan no ue desu
            meaning: On the button at the back of your table.
          - target: ここに置くと音楽が鳴ります。
            pronunciation: koko ni oku to ongaku ga narimasu
            meaning: Put it here and a tune plays.
  ganso-nagahamaya:
    name: Ganso Nagahamaya
    localName: 元祖長浜屋
    scenario: ramen_counter
    position: [33.5921, 130.3868]
    matchRadiusM: 50
    note: >-
      Opened in 1952 to feed fish market workers, this shop is credited with inventing the noodle refill. There is one kind of ramen, and
      regulars call out their firmness as they walk in.
    phrases:
      call:
        target: 入ったらすぐ硬さを言うんですか？
        pronunciation: haittara sugu katasa o iu n desu ka
        english: Do I call out the firmness as soon as I go in?
        responses:
          - target: そう、「カタ」か「ヤワ」でね。
            pronunciation: sō, kata ka yawa de ne
            meaning: Yes, “kata” for firm or “yawa” for soft.
          - target: 言わなければ普通で出します。
            pronunciation: iwanakereba futsū de dashimasu
            meaning: Say nothing and it comes regular.
      beta:
        target: 「ベタ」とはどういう意味ですか？
        pronunciation: beta to wa dō iu imi desu ka
        english: What does “beta” mean?
        responses:
          - target: 脂多めのことです。
            pronunciation: abura ōme no koto desu
            meaning: Extra oil.
          - target: 脂多め。抜くなら「ナシ」ね。
            pronunciation: abura ōme. nuku nara nashi ne
            meaning: Extra oil. For none, say “nashi”.
      kettles:
        target: 二つのやかんはどう違いますか？
        pronunciation: futatsu no yakan wa dō chigaimasu ka
        english: What’s the difference between the two kettles?
        responses:
          - target: 大きいのがお茶、小さいのがたれです。
            pronunciation: ōkii no ga ocha, chiisai no ga tare desu
            meaning: The big one is tea and the small one is sauce.
          - target: 小さいほうは飲まんでね。
            pronunciation: chiisai hō wa nomande ne
            meaning: Don’t drink from the small one.
      meat:
        target: 替え肉もお願いします。
        pronunciation: kaeniku mo onegai shimasu
        audioText: 替えにくもお願いします。
        english: A refill of pork too, please.
        responses:
          - target: 食券か小銭を置いといて。
            pronunciation: shokken ka kozeni o oitoite
            meaning: Leave a ticket or coins on the table.
          - target: はい、肉一丁！
            pronunciation: hai, niku itchō
            audioText: はい、にくいっちょう！
            meaning: One pork, coming up!
  ippudo-daimyo:
    name: Ippūdō Daimyō Honten
    localName: 一風堂 大名本店
    scenario: ramen_counter
    position: [33.5874, 130.3958]
    matchRadiusM: 50
    note: >-
      The worldwide chain began in this back street in 1985. Say “katame” for firm noodles. For a refill, call “kaedama” while you still
      have some of the smooth pork broth left.
    phrases:
      white-red:
        target: 白丸と赤丸はどう違いますか？
        pronunciation: shiromaru to akamaru wa dō chigaimasu ka
        audioText: しろまるとアカマルはどう違いますか？
        english: How do Shiromaru and Akamaru differ?
        responses:
          - target: 白は昔ながらの豚骨です。
            pronunciation: shiro wa mukashinagara no tonkotsu desu
            audioText: 白は昔ながらのとんこつです。
            meaning: White is the classic pork broth.
          - target: 赤は辛みそと香味油入りです。
            pronunciation: aka wa karamiso to kōmi abura iri desu
            audioText: 赤はからみそとこうみあぶら入りです。
            meaning: Red has spicy miso and fragrant oil.
      only-here:
        target: 本店だけのラーメンはありますか？
        pronunciation: honten dake no rāmen wa arimasu ka
        english: Is there a ramen served only at this first shop?
        responses:
          - target: 創業当時の味がこちらです。
            pronunciation: sōgyō tōji no aji ga kochira desu
            meaning: This is our original recipe.
          - target: 限定の分は終わりました。
            pronunciation: gentei no bun wa owarimashita
            meaning: The limited bowls have run out.
      barikata:
        target: 麺はバリカタでお願いします。
        pronunciation: men wa barikata de onegai shimasu
        english: Extra-firm noodles, please.
        responses:
          - target: 少し芯が残りますが、いいですか？
            pronunciation: sukoshi shin ga nokorimasu ga, ii desu ka
            meaning: They’ll have a slight bite. Is that all right?
          - target: バリカタ、ありがとうございます！
            pronunciation: barikata, arigatō gozaimasu
            meaning: Extra firm, thank you!
      gyoza:
        target: 博多ひとくち餃子も付けてください。
        pronunciation: hakata hitokuchi gyōza mo tsukete kudasai
        english: Add the bite-size Hakata dumplings, please.
        responses:
          - target: ゆずこしょうでどうぞ。
            pronunciation: yuzukoshō de dōzo
            meaning: Try them with yuzu chilli paste.
          - target: ラーメンのあとになるかもしれません。
            pronunciation: rāmen no ato ni naru kamo shiremasen
            meaning: They may come after the ramen.
  karo-no-uron:
    name: Karo no Uron
    localName: かろのうろん
    scenario: restaurant
    position: [33.5925, 130.411]
    matchRadiusM: 50
    note: >-
      This corner shop has made soft Hakata udon since 1882. Photography is not allowed inside, and you should bring cash.
    phrases:
      burdock:
        target: ごぼう天うどんをください。
        pronunciation: gobōten udon o kudasai
        english: Udon with burdock tempura, please.
        responses:
          - target: ねぎはテーブルからどうぞ。
            pronunciation: negi wa tēburu kara dōzo
            meaning: Help yourself to spring onion.
          - target: かしわのおにぎりも付けますか？
            pronunciation: kashiwa no onigiri mo tsukemasu ka
            meaning: A chicken rice ball with it?
      maruten:
        target: 丸天は何でできていますか？
        pronunciation: maruten wa nani de dekite imasu ka
        audioText: マルテンはなにでできていますか？
        english: What is maruten made of?
        responses:
          - target: 魚のすり身を揚げたものです。
            pronunciation: sakana no surimi o ageta mono desu
            meaning: It’s fried fish paste.
          - target: 丸いさつま揚げですよ。
            pronunciation: marui satsumaage desu yo
            meaning: It’s a round fish cake.
      soft:
        isSmallTalk: true
        target: 博多のうどんはなぜ柔らかいんですか？
        pronunciation: hakata no udon wa naze yawarakai n desu ka
        english: Why is Hakata udon so soft?
        responses:
          - target: だしがよく染みるようにです。
            pronunciation: dashi ga yoku shimiru yō ni desu
            meaning: So that it soaks up the broth.
          - target: せっかちな商人にすぐ出せるよう、ゆでておいたからだそうです。
            pronunciation: sekkachi na shōnin ni sugu daseru yō, yudete oita kara da sō desu
            meaning: They say it was pre-boiled for impatient merchants.
      name:
        isSmallTalk: true
        target: 「かろのうろん」とはどういう意味ですか？
        pronunciation: karo no uron to wa dō iu imi desu ka
        english: What does the shop’s name mean?
        responses:
          - target: 博多弁で「角のうどん」です。
            pronunciation: hakataben de kado no udon desu
            audioText: 博多弁で「かどのうどん」です。
            meaning: “Udon on the corner”, in Hakata dialect.
          - target: 昔の博多の人のなまりなんです。
            pronunciation: mukashi no hakata no hito no namari nan desu
            meaning: It’s how Hakata people used to say it.
  yanagibashi-market:
    name: Yanagibashi Market
    localName: 柳橋連合市場
    kind: Market
    scenario: market
    position: [33.5822, 130.4083]
    matchRadiusM: 70
    note: >-
      This short covered lane of fishmongers is known as Hakata’s kitchen. It is a working market, best in the morning and shut on Sundays.
    phrases:
      fishcake:
        target: 揚げたてのすり身の天ぷらをください。
        pronunciation: agetate no surimi no tenpura o kudasai
        english: Some freshly fried fish cake, please.
        responses:
          - target: どれにする？ごぼう入りが人気よ。
            pronunciation: dore ni suru. gobō iri ga ninki yo
            audioText: どれにする？ごぼう入りがにんきよ。
            meaning: Which kind? The burdock one is popular.
          - target: すぐ食べるなら紙に包むね。
            pronunciation: sugu taberu nara kami ni tsutsumu ne
            meaning: I’ll put it in paper if it’s for now.
      roe:
        target: 明太子の切れ子はありますか？
        pronunciation: mentaiko no kireko wa arimasu ka
        audioText: メンタイコのキレコはありますか？
        english: Do you have offcuts of spicy cod roe?
        responses:
          - target: あるよ。味は同じで安いよ。
            pronunciation: aru yo. aji wa onaji de yasui yo
            meaning: Yes, same taste and cheaper.
          - target: 今日は一本物だけ。
            pronunciation: kyō wa ipponmono dake
            audioText: 今日はいっぽんものだけ。
            meaning: Only whole pieces today.
      mackerel:
        target: ごまさばを食べられる店はありますか？
        pronunciation: gomasaba o taberareru mise wa arimasu ka
        english: Is there somewhere to eat sesame mackerel?
        responses:
          - target: 魚屋の食堂で出しとるよ。
            pronunciation: sakanaya no shokudō de dashitoru yo
            meaning: The fishmonger’s diner does it.
          - target: しけで、今日はさばがないね。
            pronunciation: shike de, kyō wa saba ga nai ne
            meaning: No mackerel today, with the rough seas.
      ago:
        target: あごだしの「あご」は何の魚ですか？
        pronunciation: agodashi no ago wa nan no sakana desu ka
        audioText: あごだしの「あご」はなんの魚ですか？
        english: What fish is the “ago” in ago stock?
        responses:
          - target: トビウオです。
            pronunciation: tobiuo desu
            meaning: Flying fish.
          - target: トビウオ。博多の雑煮には欠かせんよ。
            pronunciation: tobiuo. hakata no zōni ni wa kakasen yo
            meaning: Flying fish. Hakata’s New Year soup depends on it.
  tenjin-station:
    name: Nishitetsu Fukuoka (Tenjin) Station
    localName: 西鉄福岡（天神）駅
    scenario: train_station
    position: [33.589, 130.3998]
    matchRadiusM: 130
    note: >-
      Nishitetsu trains leave from level two for Dazaifu and the canal town of Yanagawa, with the coach terminal on the floor above. Ask for
      “Nishitetsu”, as the metro’s Tenjin is a separate station, and check whether you must change at Futsukaichi for Dazaifu.
    phrases:
      dazaifu:
        target: 太宰府へは二日市で乗り換えますか？
        pronunciation: dazaifu e wa futsukaichi de norikaemasu ka
        audioText: ダザイフへはふつかいちで乗り換えますか？
        english: Do I change at Futsukaichi for Dazaifu?
        responses:
          - target: はい、そこから二駅です。
            pronunciation: hai, soko kara futaeki desu
            audioText: はい、そこからふたえきです。
            meaning: Yes, it’s two stops from there.
          - target: 次の電車は直通です。
            pronunciation: tsugi no densha wa chokutsū desu
            meaning: The next train goes direct.
      yanagawa:
        target: 柳川の川下り付きの切符はありますか？
        pronunciation: yanagawa no kawakudari tsuki no kippu wa arimasu ka
        audioText: やながわの川下り付きの切符はありますか？
        english: Is there a ticket that includes the Yanagawa punt ride?
        responses:
          - target: 往復の電車とセットです。
            pronunciation: ōfuku no densha to setto desu
            meaning: Yes, with the train both ways.
          - target: 太宰府も回れるものがございます。
            pronunciation: dazaifu mo mawareru mono ga gozaimasu
            audioText: ダザイフも回れるものがございます。
            meaning: There’s one that takes in Dazaifu too.
      coach:
        target: 天神の高速バスターミナルはこの上ですか？
        pronunciation: tenjin no kōsoku basu tāminaru wa kono ue desu ka
        english: Is the Tenjin coach terminal above here?
        responses:
          - target: はい、三階です。
            pronunciation: hai, sangai desu
            audioText: はい、さんがいです。
            meaning: Yes, on level three.
          - target: はい、あのエスカレーターでどうぞ。
            pronunciation: hai, ano esukarētā de dōzo
            meaning: Yes, up that escalator.
      underground:
        target: 地下街を通って空港線に行けますか？
        pronunciation: chikagai o tōtte kūkōsen ni ikemasu ka
        english: Can I reach the airport line through the underground mall?
        responses:
          - target: 北へ五分ほどです。
            pronunciation: kita e gofun hodo desu
            audioText: 北へごふんほどです。
            meaning: About five minutes north.
          - target: はい、南の端は別の線なのでご注意を。
            pronunciation: hai, minami no hashi wa betsu no sen na node gochūi o
            audioText: はい、南のハシは別の線なのでご注意を。
            meaning: Yes, but the south end is a different line.
