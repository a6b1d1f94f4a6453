name: Nagasaki
localName: 長崎
countryCode: JP
position: [32.7503, 129.8779]
radiusKm: 12
venues:
  atomic-bomb-museum:
    name: Nagasaki Atomic Bomb Museum
    localName: 長崎原爆資料館
    scenario: museum
    position: [32.7728, 129.8645]
    matchRadiusM: 80
    note: >-
      The museum records the bombing of 9 August 1945 and the spread of nuclear weapons since. Ask for “Genbaku shiryōkan”, and check at the
      desk which displays are open. Keep your voice low, as many visitors lost family, and stay silent in the adjoining memorial hall.
    phrases:
      hall:
        target: 追悼平和祈念館へは中から行けますか？
        pronunciation: tsuitō heiwa kinenkan e wa naka kara ikemasu ka
        english: Can I reach the memorial hall from inside?
        responses:
          - target: 地下の通路でつながっています。
            pronunciation: chika no tsūro de tsunagatte imasu
            meaning: An underground passage links them.
          - target: はい、あちらは無料です。
            pronunciation: hai, achira wa muryō desu
            meaning: Yes, and it’s free.
      clock:
        target: 十一時二分で止まった時計はどこですか？
        pronunciation: jūichiji nifun de tomatta tokei wa doko desu ka
        audioText: 十一時にふんで止まった時計はどこですか？
        english: Where is the clock that stopped at 11.02?
        responses:
          - target: 展示室の入口にございます。
            pronunciation: tenjishitsu no iriguchi ni gozaimasu
            meaning: At the entrance to the displays.
          - target: 今の展示場所をお調べします。
            pronunciation: ima no tenji basho o oshirabe shimasu
            meaning: I’ll check where it’s displayed now.
      torii:
        target: 一本柱の鳥居はここから近いですか？
        pronunciation: ipponbashira no torii wa koko kara chikai desu ka
        audioText: いっぽんばしらの鳥居はここから近いですか？
        english: Is the one-legged shrine gate near here?
        responses:
          - target: 南へ十五分ほどです。
            pronunciation: minami e jūgofun hodo desu
            audioText: 南へじゅうごふんほどです。
            meaning: About fifteen minutes south.
          - target: 山王神社ですね。地図をどうぞ。
            pronunciation: sannō jinja desu ne. chizu o dōzo
            audioText: さんのう神社ですね。地図をどうぞ。
            meaning: At Sannō Shrine? Here’s a map.
      nagai:
        isSmallTalk: true
        target: 永井隆博士について知りたいです。
        pronunciation: nagai takashi hakase ni tsuite shiritai desu
        audioText: ながいたかし博士について知りたいです。
        english: I’d like to learn about Dr Takashi Nagai.
        responses:
          - target: 図書室に英語の本がございます。
            pronunciation: toshoshitsu ni eigo no hon ga gozaimasu
            meaning: The library has books in English.
          - target: 博士の家が、歩いて十五分の所に残っています。
            pronunciation: hakase no ie ga, aruite jūgofun no tokoro ni nokotte imasu
            audioText: 博士の家が、歩いてじゅうごふんの所に残っています。
            meaning: His hut survives, fifteen minutes’ walk away.
  peace-park:
    name: Nagasaki Peace Park
    localName: 平和公園
    kind: Park
    scenario: outdoor_sight
    position: [32.7763, 129.8636]
    matchRadiusM: 220
    note: >-
      The Peace Statue stands on the site of a prison destroyed by the bomb, with the hypocentre in a separate garden below. People leave
      water for victims who died begging for it, so do not move the bottles. Bow before the statue, and ask for “bakushinchi” to find the
      hypocentre.
    phrases:
      hypocentre:
        target: 原爆落下中心地の黒い柱はどちらですか？
        pronunciation: genbaku rakka chūshinchi no kuroi hashira wa dochira desu ka
        english: Which way is the black pillar at the hypocentre?
        responses:
          - target: 坂を下りて、道を渡った所です。
            pronunciation: saka o orite, michi o watatta tokoro desu
            meaning: Down the hill and across the road.
          - target: 資料館へ行く途中にあります。
            pronunciation: shiryōkan e iku tochū ni arimasu
            meaning: It’s on the way to the museum.
      water:
        target: お水を供えてもいいですか？
        pronunciation: omizu o sonaete mo ii desu ka
        english: May I make an offering of water?
        responses:
          - target: はい、碑の前にどうぞ。
            pronunciation: hai, hi no mae ni dōzo
            audioText: はい、ひの前にどうぞ。
            meaning: Yes, in front of the memorial.
          - target: ありがとうございます。皆、水を求めて亡くなりました。
            pronunciation: arigatō gozaimasu. mina, mizu o motomete nakunarimashita
            meaning: Thank you. So many died asking for water.
      cathedral:
        target: 浦上天主堂はここから見えますか？
        pronunciation: urakami tenshudō wa koko kara miemasu ka
        audioText: うらかみ天主堂はここから見えますか？
        english: Can I see Urakami Cathedral from here?
        responses:
          - target: 東に見える赤レンガの塔です。
            pronunciation: higashi ni mieru akarenga no tō desu
            meaning: It’s the red-brick towers to the east.
          - target: 像の右手からです。歩いて十分ですよ。
            pronunciation: zō no migite kara desu. aruite juppun desu yo
            audioText: 像の右手からです。歩いてじゅっぷんですよ。
            meaning: From right of the statue. It’s ten minutes’ walk.
      pose:
        isSmallTalk: true
        target: 平和祈念像の手は何を表していますか？
        pronunciation: heiwa kinenzō no te wa nani o arawashite imasu ka
        audioText: 平和祈念像の手はなにを表していますか？
        english: What do the Peace Statue’s arms signify?
        responses:
          - target: 上を指す右手は原爆の脅威です。
            pronunciation: ue o sasu migite wa genbaku no kyōi desu
            meaning: The raised right hand is the threat of the bomb.
          - target: 横に伸ばした左手は平和です。
            pronunciation: yoko ni nobashita hidarite wa heiwa desu
            meaning: The outstretched left is peace.
  glover-garden:
    name: Glover Garden
    localName: グラバー園
    kind: Garden
    scenario: outdoor_sight
    position: [32.7343, 129.8691]
    matchRadiusM: 140
    note: >-
      Merchants’ houses overlook the harbour here, among them that of the Scot Thomas Glover. Ride the moving walkways to the top and walk
      down.
    phrases:
      house:
        target: 旧グラバー住宅は一番上ですか？
        pronunciation: kyū gurabā jūtaku wa ichiban ue desu ka
        audioText: きゅうグラバー住宅はいちばんうえですか？
        english: Is Glover’s house at the very top?
        responses:
          - target: いいえ、下のほうの出口近くです。
            pronunciation: iie, shita no hō no deguchi chikaku desu
            meaning: No, it’s lower down near the exit.
          - target: 上から順に下りると最後に着きます。
            pronunciation: ue kara jun ni oriru to saigo ni tsukimasu
            meaning: You reach it last as you work your way down.
      heart:
        target: ハートの敷石はどこにありますか？
        pronunciation: hāto no shikiishi wa doko ni arimasu ka
        english: Where is the heart-shaped paving stone?
        responses:
          - target: 一つはグラバー住宅の前です。
            pronunciation: hitotsu wa gurabā jūtaku no mae desu
            meaning: One is in front of Glover’s house.
          - target: 足元を探してみてください。
            pronunciation: ashimoto o sagashite mite kudasai
            meaning: Keep an eye on the ground.
      butterfly:
        target: 蝶々夫人の像はどこですか？
        pronunciation: chōchō fujin no zō wa doko desu ka
        audioText: ちょうちょう夫人の像はどこですか？
        english: Where is the Madame Butterfly statue?
        responses:
          - target: 壁の泉の広場です。
            pronunciation: kabe no izumi no hiroba desu
            meaning: In the square with the wall fountain.
          - target: 歌手の三浦環の像ですね。この下です。
            pronunciation: kashu no miura tamaki no zō desu ne. kono shita desu
            audioText: 歌手のみうらたまきの像ですね。このしたです。
            meaning: The singer Tamaki Miura? It’s just below.
      crane:
        isSmallTalk: true
        target: 対岸の大きなクレーンも世界遺産ですか？
        pronunciation: taigan no ōkina kurēn mo sekai isan desu ka
        english: Is the big crane across the harbour World Heritage too?
        responses:
          - target: はい、スコットランド製です。
            pronunciation: hai, sukottorandosei desu
            meaning: Yes, it was made in Scotland.
          - target: ええ、造船所の中なので近づけません。
            pronunciation: ē, zōsenjo no naka na node chikazukemasen
            audioText: ええ、ゾウセンジョの中なので近づけません。
            meaning: Yes, but it’s in the shipyard, so you can’t go near.
  oura-church:
    name: Ōura Church
    localName: 大浦天主堂
    kind: Church
    scenario: place_of_worship
    position: [32.7342, 129.8701]
    matchRadiusM: 50
    note: >-
      Japan’s oldest surviving church is where hidden Christians revealed themselves to a French priest in 1865. Remove your hat, and take
      no photographs inside.
    phrases:
      mass:
        target: ここでミサにあずかれますか？
        pronunciation: koko de misa ni azukaremasu ka
        english: Can I attend Mass here?
        responses:
          - target: 普段のミサは下の大浦教会です。
            pronunciation: fudan no misa wa shita no ōura kyōkai desu
            audioText: 普段のミサは下のおおうら教会です。
            meaning: Regular Mass is at the parish church below.
          - target: ここでは特別な日だけです。
            pronunciation: koko de wa tokubetsu na hi dake desu
            meaning: Only on special days here.
      fumie:
        target: 踏み絵は博物館で見られますか？
        pronunciation: fumie wa hakubutsukan de miraremasu ka
        english: Can I see the images people had to tread on?
        responses:
          - target: 隣の博物館で紹介しています。
            pronunciation: tonari no hakubutsukan de shōkai shite imasu
            meaning: They’re covered in the museum next door.
          - target: はい、同じ券でお入りください。
            pronunciation: hai, onaji ken de ohairi kudasai
            meaning: Yes, go in with the same ticket.
      mary:
        isSmallTalk: true
        target: 「信徒発見」のマリア像はどれですか？
        pronunciation: shinto hakken no mariazō wa dore desu ka
        english: Which is the statue of Mary that the hidden Christians came to see?
        responses:
          - target: 右側の祭壇の像です。
            pronunciation: migigawa no saidan no zō desu
            meaning: The one on the right-hand altar.
          - target: 入口の白い像ではなく、中にあります。
            pronunciation: iriguchi no shiroi zō de wa naku, naka ni arimasu
            meaning: It’s inside, not the white one at the door.
      martyrs:
        isSmallTalk: true
        target: 二十六聖人の殉教地はどちらの方角ですか？
        pronunciation: nijūroku seijin no junkyōchi wa dochira no hōgaku desu ka
        english: In which direction is the site where the twenty-six martyrs died?
        responses:
          - target: 教会の正面が向いている先です。
            pronunciation: kyōkai no shōmen ga muite iru saki desu
            meaning: The way that the church faces.
          - target: 長崎駅の近くの西坂です。
            pronunciation: nagasaki eki no chikaku no nishizaka desu
            audioText: 長崎駅の近くのにしざかです。
            meaning: At Nishizaka, near Nagasaki Station.
  dejima:
    name: Dejima
    localName: 出島
    kind: Historic Site
    scenario: museum
    position: [32.7435, 129.873]
    matchRadiusM: 120
    note: >-
      For two centuries this fan-shaped island held the only European trading post in Japan. Cross by the main gate bridge and ask the
      costumed staff for “Kapitan-beya”, the Dutch chief’s house. Shoes come off in the furnished rooms.
    phrases:
      english-tour:
        target: 出島を英語で案内するツアーはありますか？
        pronunciation: dejima o eigo de annai suru tsuā wa arimasu ka
        audioText: でじまを英語で案内するツアーはありますか？
        english: Is there a tour of Dejima in English?
        responses:
          - target: 案内所で確認しますね。
            pronunciation: annaijo de kakunin shimasu ne
            audioText: アンナイジョで確認しますね。
            meaning: I’ll check with the information desk.
          - target: 今は日本語だけです。英語の地図をどうぞ。
            pronunciation: ima wa nihongo dake desu. eigo no chizu o dōzo
            meaning: Only in Japanese at present. Here’s an English map.
      chief:
        target: オランダ商館長の部屋はどの建物ですか？
        pronunciation: oranda shōkanchō no heya wa dono tatemono desu ka
        english: Which building was the Dutch chief’s residence?
        responses:
          - target: 緑の外階段がある建物です。
            pronunciation: midori no sotokaidan ga aru tatemono desu
            audioText: 緑のそとかいだんがある建物です。
            meaning: The one with the green outside stairs.
          - target: カピタン部屋ですね。通りの中ほどです。
            pronunciation: kapitanbeya desu ne. tōri no nakahodo desu
            audioText: カピタンべやですね。通りの中ほどです。
            meaning: The Kapitan’s quarters? Halfway along the street.
      model:
        target: 島全体の模型はどこにありますか？
        pronunciation: shima zentai no mokei wa doko ni arimasu ka
        english: Where is the model of the whole island?
        responses:
          - target: 東側の庭です。
            pronunciation: higashigawa no niwa desu
            meaning: In the garden at the east end.
          - target: この先の屋外です。十五分の一の大きさです。
            pronunciation: kono saki no okugai desu. jūgobun no ichi no ōkisa desu
            audioText: この先の屋外です。じゅうごぶんのいちの大きさです。
            meaning: Outside, further on. It’s one-fifteenth scale.
      island:
        isSmallTalk: true
        target: 出島はもう島ではないんですか？
        pronunciation: dejima wa mō shima de wa nai n desu ka
        audioText: デジマはもう島ではないんですか？
        english: Is Dejima no longer an island?
        responses:
          - target: 明治時代に周りを埋め立てました。
            pronunciation: meiji jidai ni mawari o umetatemashita
            meaning: The land round it was filled in over a century ago.
          - target: はい、将来は島に戻す計画です。
            pronunciation: hai, shōrai wa shima ni modosu keikaku desu
            meaning: That’s right, though the plan is to make it one again.
      trade:
        isSmallTalk: true
        target: ここでは何を取引していたんですか？
        pronunciation: koko de wa nani o torihiki shite ita n desu ka
        audioText: ここではなにを取引していたんですか？
        english: What was traded here?
        responses:
          - target: 砂糖や生糸を輸入しました。
            pronunciation: satō ya kiito o yunyū shimashita
            audioText: 砂糖やきいとを輸入しました。
            meaning: Sugar and raw silk came in.
          - target: 日本からは銅や焼き物です。
            pronunciation: nihon kara wa dō ya yakimono desu
            meaning: Copper and porcelain went out.
  nagasaki-ropeway:
    name: Nagasaki Ropeway
    localName: 長崎ロープウェイ 淵神社駅
    kind: Cable Car
    scenario: boat_cable_car
    position: [32.7578, 129.8597]
    matchRadiusM: 100
    note: >-
      The cable car leaves from the grounds of Fuchi Shrine for Mount Inasa and its celebrated night view. Say “ōfuku” for a return, and
      check the last descent. Queues are longest just after sunset, so go up in daylight and wait for the lights there.
    phrases:
      shuttle:
        target: ホテルを回る無料バスは予約制ですか？
        pronunciation: hoteru o mawaru muryō basu wa yoyakusei desu ka
        english: Does the free hotel shuttle need booking?
        responses:
          - target: はい、当日ネットで予約してください。
            pronunciation: hai, tōjitsu netto de yoyaku shite kudasai
            meaning: Yes, book online on the day.
          - target: 満席なので、路線バスをご利用ください。
            pronunciation: manseki na node, rosen basu o goriyō kudasai
            meaning: It’s full, so please take the local bus.
      shrine:
        target: 乗り場は本当にこの神社の中ですか？
        pronunciation: noriba wa hontō ni kono jinja no naka desu ka
        audioText: のりばは本当にこの神社の中ですか？
        english: Is the station really inside this shrine?
        responses:
          - target: はい、鳥居をくぐって上です。
            pronunciation: hai, torii o kugutte ue desu
            meaning: Yes, through the gate and up.
          - target: そうです。坂の先に見えますよ。
            pronunciation: sō desu. saka no saki ni miemasu yo
            meaning: It is. You’ll see it up the slope.
      dusk:
        answerInput: time
        target: 稲佐山の夜景は何時頃が一番きれいですか？
        pronunciation: inasayama no yakei wa nanji goro ga ichiban kirei desu ka
        audioText: いなさやまの夜景はなんじごろが一番きれいですか？
        english: When is the night view from Mount Inasa at its best?
        responses:
          - target: 日没の二十分後くらいです。
            pronunciation: nichibotsu no nijuppungo kurai desu
            audioText: 日没のにじゅっぷんごくらいです。
            meaning: About twenty minutes after sunset.
          - target: 今から上がるとちょうどいいですよ。
            pronunciation: ima kara agaru to chōdo ii desu yo
            meaning: If you go up now you’ll time it perfectly.
      slope-car:
        target: 山頂のスロープカーでもここへ戻れますか？
        pronunciation: sanchō no surōpukā de mo koko e modoremasu ka
        english: Does the slope car at the top come back here too?
        responses:
          - target: いいえ、反対側の駐車場へ下ります。
            pronunciation: iie, hantaigawa no chūshajō e orimasu
            audioText: いいえ、反対側の駐車場へおります。
            meaning: No, it goes down to a car park on the other side.
          - target: 戻れません。帰りもロープウェイでどうぞ。
            pronunciation: modoremasen. kaeri mo rōpuwei de dōzo
            meaning: It doesn’t. Come back by cable car.
  port-terminal:
    name: Nagasaki Port Terminal
    localName: 長崎港ターミナル
    kind: Ferry Terminal
    scenario: boat_cable_car
    position: [32.7457, 129.8697]
    matchRadiusM: 110
    note: >-
      Boats leave here for the Gotō islands and the abandoned coal island of Gunkanjima. Gunkanjima operators use several different piers,
      so check yours. Landing depends on the sea.
    phrases:
      landing:
        target: 今日は軍艦島に上陸できそうですか？
        pronunciation: kyō wa gunkanjima ni jōriku dekisō desu ka
        audioText: 今日はグンカンジマに上陸できそうですか？
        english: Is a landing on Gunkanjima likely today?
        responses:
          - target: 現地で船長が判断します。
            pronunciation: genchi de senchō ga handan shimasu
            meaning: The captain decides when we get there.
          - target: 波が高いので、周りを回るだけです。
            pronunciation: nami ga takai node, mawari o mawaru dake desu
            meaning: The swell is high, so we’ll only circle it.
      pledge:
        target: 上陸の誓約書はどこに出せばいいですか？
        pronunciation: jōriku no seiyakusho wa doko ni daseba ii desu ka
        english: Where do I hand in the landing declaration?
        responses:
          - target: この窓口で、全員分お願いします。
            pronunciation: kono madoguchi de, zen’inbun onegai shimasu
            meaning: At this window, for everyone in your party.
          - target: その会社は別の桟橋です。
            pronunciation: sono kaisha wa betsu no sanbashi desu
            meaning: That company uses a different pier.
      parasol:
        target: 島で日傘は使えますか？
        pronunciation: shima de higasa wa tsukaemasu ka
        english: Can I use a parasol on the island?
        responses:
          - target: 傘は禁止です。帽子をどうぞ。
            pronunciation: kasa wa kinshi desu. bōshi o dōzo
            meaning: Umbrellas are banned. Wear a hat.
          - target: 使えません。島にはトイレもありません。
            pronunciation: tsukaemasen. shima ni wa toire mo arimasen
            meaning: No, and there are no toilets there either.
      goto:
        answerInput: number
        target: 五島の福江まで高速船で何時間ですか？
        pronunciation: gotō no fukue made kōsokusen de nanjikan desu ka
        audioText: ごとうのふくえまで高速船でなんじかんですか？
        english: How long is the jetfoil to Fukue in the Gotō islands?
        responses:
          - target: 一時間半ほどです。
            pronunciation: ichijikan han hodo desu
            meaning: About an hour and a half.
          - target: 今日は欠航で、フェリーなら三時間ちょっとです。
            pronunciation: kyō wa kekkō de, ferī nara sanjikan chotto desu
            meaning: It’s cancelled today. The ferry takes just over three hours.
  nagasaki-station:
    name: Nagasaki Station
    localName: 長崎駅
    scenario: train_station
    position: [32.7524, 129.8692]
    matchRadiusM: 200
    note: >-
      The Kamome bullet train runs only as far as Takeo-Onsen, where a connecting express waits for Hakata. Trams stop on the main road
      beyond the east exit.
    phrases:
      tram:
        target: 平和公園へはどの路面電車ですか？
        pronunciation: heiwa kōen e wa dono romen densha desu ka
        english: Which tram goes to the Peace Park?
        responses:
          - target: 赤迫行きです。
            pronunciation: akasako yuki desu
            audioText: あかさこゆきです。
            meaning: The one for Akasako.
          - target: 一番か三番で、北向きに乗ってください。
            pronunciation: ichiban ka sanban de, kitamuki ni notte kudasai
            meaning: Number one or three, heading north.
      relay:
        target: 博多まで「かもめ」とリレー特急の切符をください。
        pronunciation: hakata made kamome to rirē tokkyū no kippu o kudasai
        english: A ticket to Hakata on the Kamome and its connecting express, please.
        responses:
          - target: 乗り換えは三分ですが、向かいのホームです。
            pronunciation: norikae wa sanpun desu ga, mukai no hōmu desu
            audioText: 乗り換えはさんぷんですが、向かいのホームです。
            meaning: The change is three minutes, but just across the platform.
          - target: 両方とも指定席になさいますか？
            pronunciation: ryōhō tomo shiteiseki ni nasaimasu ka
            meaning: Reserved seats on both?
      huis-ten-bosch:
        target: ハウステンボスへ直通の列車はありますか？
        pronunciation: hausutenbosu e chokutsū no ressha wa arimasu ka
        english: Is there a direct train to Huis Ten Bosch?
        responses:
          - target: シーサイドライナーで一時間半です。
            pronunciation: shīsaido rainā de ichijikan han desu
            meaning: The Seaside Liner takes ninety minutes.
          - target: はい、海は左側に見えますよ。
            pronunciation: hai, umi wa hidarigawa ni miemasu yo
            meaning: Yes, and the sea is on the left.
      pork-bun:
        target: 角煮まんじゅうは駅の中で買えますか？
        pronunciation: kakuni manjū wa eki no naka de kaemasu ka
        english: Can I buy braised pork buns in the station?
        responses:
          - target: 改札の前のお土産街にあります。
            pronunciation: kaisatsu no mae no omiyagegai ni arimasu
            meaning: In the gift market opposite the gates.
          - target: はい、温かいのも売っていますよ。
            pronunciation: hai, atatakai no mo utte imasu yo
            meaning: Yes, they sell hot ones too.
  shikairo:
    name: Shikairō
    localName: 四海樓
    scenario: restaurant
    position: [32.7362, 129.8692]
    matchRadiusM: 60
    note: >-
      The founder of this Chinese restaurant created champon in 1899 to feed poor students. Go up to level five and give your party size.
      Order “chanpon” for noodles in broth or “sara udon” for fried ones, and say “madogiwa” if you would like a window seat.
    phrases:
      champon:
        target: 元祖のちゃんぽんをお願いします。
        pronunciation: ganso no chanpon o onegai shimasu
        english: The original champon, please.
        responses:
          - target: 錦糸卵がのっております。
            pronunciation: kinshi tamago ga notte orimasu
            audioText: きんし卵がのっております。
            meaning: It’s topped with shredded omelette.
          - target: 海鮮と豚肉が入りますが、よろしいですか？
            pronunciation: kaisen to butaniku ga hairimasu ga, yoroshii desu ka
            meaning: It has seafood and pork. Is that all right?
      sara-udon:
        target: 皿うどんは太麺と細麺、どう違いますか？
        pronunciation: saraudon wa futomen to hosomen, dō chigaimasu ka
        audioText: 皿うどんはフトメンとホソメン、どう違いますか？
        english: How do thick and thin sara-udon differ?
        responses:
          - target: 細麺はパリパリに揚げてあります。
            pronunciation: hosomen wa paripari ni agete arimasu
            audioText: ホソメンはパリパリに揚げてあります。
            meaning: The thin noodles are fried crisp.
          - target: 太麺はスープを吸わせた昔ながらのものです。
            pronunciation: futomen wa sūpu o suwaseta mukashinagara no mono desu
            audioText: フトメンはスープを吸わせた昔ながらのものです。
            meaning: The thick ones soak up broth, the original way.
      sauce:
        target: 皿うどんにソースをかけるんですか？
        pronunciation: saraudon ni sōsu o kakeru n desu ka
        english: Do people put Worcester sauce on sara-udon?
        responses:
          - target: 長崎ではよくかけます。
            pronunciation: nagasaki de wa yoku kakemasu
            meaning: In Nagasaki they often do.
          - target: 半分食べてからお試しください。
            pronunciation: hanbun tabete kara otameshi kudasai
            meaning: Try it once you’re halfway through.
      museum:
        target: 待つ間にちゃんぽんの資料館を見られますか？
        pronunciation: matsu aida ni chanpon no shiryōkan o miraremasu ka
        audioText: 待つあいだにちゃんぽんの資料館を見られますか？
        english: Can I see the champon museum while I wait?
        responses:
          - target: 二階で、無料です。
            pronunciation: nikai de, muryō desu
            meaning: It’s on level two, and free.
          - target: お呼びした際にご不在ですと、順番があとになります。
            pronunciation: oyobi shita sai ni gofuzai desu to, junban ga ato ni narimasu
            meaning: If you’re away when called, you move down the list.
  fukusaya:
    name: Fukusaya Honten
    localName: 福砂屋 本店
    kind: Sweet Shop
    scenario: bakery
    position: [32.7414, 129.8792]
    matchRadiusM: 60
    note: >-
      Fukusaya has baked castella, the sponge cake brought by the Portuguese, since 1624. Ask for “kasutera” and check its date if it is a
      gift. Peel off the paper gently, as the sugar crystals on the bottom are the prized part.
    phrases:
      loaf:
        target: カステラの小さいのを一本ください。
        pronunciation: kasutera no chiisai no o ippon kudasai
        english: One small castella, please.
        responses:
          - target: 十切れに切ってございます。
            pronunciation: tokire ni kitte gozaimasu
            audioText: ときれに切ってございます。
            meaning: It’s cut into ten slices.
          - target: 二切れ入りのキューブもございます。
            pronunciation: futakire iri no kyūbu mo gozaimasu
            audioText: ふたきれ入りのキューブもございます。
            meaning: There’s also a cube with two slices.
      gosan:
        target: 五三焼は普通のと何が違いますか？
        pronunciation: gosan’yaki wa futsū no to nani ga chigaimasu ka
        audioText: ゴサンヤキは普通のとなにが違いますか？
        english: What makes the Gosan-yaki different?
        responses:
          - target: 卵黄と砂糖が多く、濃厚です。
            pronunciation: ran’ō to satō ga ōku, nōkō desu
            meaning: It’s richer, with more yolk and sugar.
          - target: 限られた職人だけが焼く特製です。
            pronunciation: kagirareta shokunin dake ga yaku tokusei desu
            meaning: Only a few of our bakers can make it.
      paper:
        target: 下の薄い紙ははがしますか？
        pronunciation: shita no usui kami wa hagashimasu ka
        english: Do I peel off the thin paper underneath?
        responses:
          - target: はい、ゆっくりはがしてください。
            pronunciation: hai, yukkuri hagashite kudasai
            meaning: Yes, peel it slowly.
          - target: はい、紙は食べられません。
            pronunciation: hai, kami wa taberaremasen
            meaning: Yes, it isn’t edible.
      crystals:
        isSmallTalk: true
        target: 底のじゃりじゃりは砂糖ですか？
        pronunciation: soko no jarijari wa satō desu ka
        english: Is the crunch at the bottom sugar?
        responses:
          - target: はい、ざらめです。
            pronunciation: hai, zarame desu
            meaning: Yes, coarse crystals.
          - target: ええ、日がたつと溶けてなじみます。
            pronunciation: ē, hi ga tatsu to tokete najimimasu
            meaning: Yes, they melt in as the days pass.
  yossou:
    name: Yossō Honten
    localName: 吉宗 本店
    scenario: restaurant
    position: [32.7445, 129.879]
    matchRadiusM: 60
    note: >-
      Since 1866 Yossō has served a big bowl of savoury custard paired with steamed sushi. Hand your shoes to the attendant, who claps
      wooden tags to announce you. Ask for “go-ichininmae” to get both bowls, and eat the custard with the spoon.
    phrases:
      pair:
        target: 茶碗蒸しと蒸し寿司のセットをください。
        pronunciation: chawanmushi to mushizushi no setto o kudasai
        audioText: ちゃわんむしとムシズシのセットをください。
        english: The savoury custard and steamed sushi set, please.
        responses:
          - target: 器が熱いのでお気をつけください。
            pronunciation: utsuwa ga atsui node oki o tsuke kudasai
            meaning: Careful, the bowls are hot.
          - target: 角煮の付いた定食もございます。
            pronunciation: kakuni no tsuita teishoku mo gozaimasu
            meaning: There’s also a set with braised pork.
      inside:
        target: 茶碗蒸しの具は何ですか？
        pronunciation: chawanmushi no gu wa nan desu ka
        audioText: ちゃわんむしの具はなんですか？
        english: What’s in the custard?
        responses:
          - target: 穴子、えび、鶏肉、しいたけなどです。
            pronunciation: anago, ebi, toriniku, shiitake nado desu
            audioText: 穴子、えび、とりにく、しいたけなどです。
            meaning: Conger, prawn, chicken, mushroom and more.
          - target: ぎんなんや、かまぼこも入ります。
            pronunciation: ginnan ya, kamaboko mo hairimasu
            meaning: There are ginkgo nuts and fish cake too.
      tag:
        target: この木の札は靴の番号ですか？
        pronunciation: kono ki no fuda wa kutsu no bangō desu ka
        audioText: この木のフダは靴の番号ですか？
        english: Is this wooden tag the number for my shoes?
        responses:
          - target: はい、お帰りの際にお出しください。
            pronunciation: hai, okaeri no sai ni odashi kudasai
            meaning: Yes, hand it in as you leave.
          - target: はい、お二階までお持ちください。
            pronunciation: hai, onikai made omochi kudasai
            meaning: Yes, take it upstairs with you.
      colours:
        isSmallTalk: true
        target: お寿司の上の三色は何ですか？
        pronunciation: osushi no ue no sanshoku wa nan desu ka
        audioText: お寿司の上の三色はなんですか？
        english: What are the three colours on the sushi?
        responses:
          - target: 穴子、卵、でんぶです。
            pronunciation: anago, tamago, denbu desu
            meaning: Conger, egg and sweet fish floss.
          - target: ピンクは甘い魚のそぼろです。
            pronunciation: pinku wa amai sakana no soboro desu
            meaning: The pink is sweet flaked fish.
  sofuku-ji:
    name: Sōfuku-ji
    localName: 崇福寺
    kind: Temple
    scenario: shrine_temple
    position: [32.7424, 129.8836]
    matchRadiusM: 90
    note: >-
      Merchants from Fujian built this red Zen temple in 1629, with parts prefabricated in China. Pay at the booth beyond the first gate,
      and step over the high thresholds rather than on them. Ask for “Maso-dō” to find the sea goddess’s hall.
    phrases:
      admission:
        target: 拝観料はこちらで払えばいいですか？
        pronunciation: haikanryō wa kochira de haraeba ii desu ka
        english: Do I pay the temple’s admission here?
        responses:
          - target: はい、現金でお願いします。
            pronunciation: hai, genkin de onegai shimasu
            meaning: Yes, in cash, please.
          - target: 階段の上の受付でお願いします。
            pronunciation: kaidan no ue no uketsuke de onegai shimasu
            meaning: At the booth up the steps, please.
      mazu:
        target: 海の女神の媽祖様はどのお堂ですか？
        pronunciation: umi no megami no maso-sama wa dono odō desu ka
        audioText: 海の女神のマソサマはどのお堂ですか？
        english: Which hall is the sea goddess Mazu in?
        responses:
          - target: 本堂の横を入った所です。
            pronunciation: hondō no yoko o haitta tokoro desu
            meaning: Just in past the side of the main hall.
          - target: あの門の先です。船の守り神ですよ。
            pronunciation: ano mon no saki desu. fune no mamorigami desu yo
            meaning: Beyond that gate. She protects ships.
      cauldron:
        isSmallTalk: true
        target: あの大釜は何に使ったんですか？
        pronunciation: ano ōgama wa nani ni tsukatta n desu ka
        audioText: あのオオガマはなにに使ったんですか？
        english: What was that huge cauldron used for?
        responses:
          - target: 飢饉の時におかゆを炊きました。
            pronunciation: kikin no toki ni okayu o takimashita
            audioText: ききんの時におかゆを炊きました。
            meaning: To cook porridge during a famine.
          - target: 一日に何千人にも配ったそうです。
            pronunciation: ichinichi ni nanzennin ni mo kubatta sō desu
            audioText: いちにちになんぜんにんにも配ったそうです。
            meaning: They say it fed thousands a day.
      treasures:
        isSmallTalk: true
        target: 国宝の門は入口の門ですか？
        pronunciation: kokuhō no mon wa iriguchi no mon desu ka
        english: Is the National Treasure gate the one at the entrance?
        responses:
          - target: いいえ、階段の上の門です。
            pronunciation: iie, kaidan no ue no mon desu
            meaning: No, it’s the one at the top of the steps.
          - target: 上の門です。軒下の木組みを見てください。
            pronunciation: ue no mon desu. nokishita no kigumi o mite kudasai
            meaning: The upper one. Look at the brackets under the eaves.
      fish:
        isSmallTalk: true
        target: つるしてある木の魚は何ですか？
        pronunciation: tsurushite aru ki no sakana wa nan desu ka
        audioText: つるしてある木の魚はなんですか？
        english: What’s the hanging wooden fish?
        responses:
          - target: たたいて食事の時間を知らせる物です。
            pronunciation: tataite shokuji no jikan o shiraseru mono desu
            meaning: It was struck to announce meals.
          - target: 木魚の原型です。たたかないでくださいね。
            pronunciation: mokugyo no genkei desu. tatakanaide kudasai ne
            audioText: もくぎょの原型です。たたかないでくださいね。
            meaning: The forerunner of the wooden temple drum. Please don’t strike it.
