name: Nikkō
localName: 日光
countryCode: JP
position: [36.75, 139.6]
radiusKm: 16
venues:
  tosho-gu:
    name: Nikkō Tōshō-gū
    localName: 日光東照宮
    kind: Shrine
    scenario: shrine_temple
    position: [36.758, 139.5989]
    matchRadiusM: 170
    note: >-
      The shrine and tomb of the shogun Tokugawa Ieyasu is covered in gold and thousands of carvings. There are many stone steps. Buy
      tickets ahead or come early to avoid the queue.
    phrases:
      monkeys:
        target: 「見ざる、言わざる、聞かざる」はどこですか？
        pronunciation: mizaru, iwazaru, kikazaru wa doko desu ka
        english: Where are the three wise monkeys?
        responses:
          - target: 門を入って左の馬小屋です。
            pronunciation: mon o haitte hidari no umagoya desu
            meaning: On the stable, left inside the gate.
          - target: あの建物の、左から二枚目です。
            pronunciation: ano tatemono no, hidari kara nimaime desu
            meaning: On that building, second panel from the left.
      cat:
        target: 眠り猫が見つかりません。
        pronunciation: nemurineko ga mitsukarimasen
        english: I can’t find the sleeping cat.
        responses:
          - target: この真上です。小さいんですよ。
            pronunciation: kono maue desu. chiisai n desu yo
            meaning: Right above you. It’s tiny.
          - target: 奥宮への入口の上です。
            pronunciation: okumiya e no iriguchi no ue desu
            audioText: オクミヤへの入口の上です。
            meaning: Over the doorway to the inner shrine.
      tomb:
        answerInput: number
        target: 家康公のお墓まで何段ですか？
        pronunciation: ieyasu-kō no ohaka made nandan desu ka
        audioText: いえやすこうのお墓までなんだんですか？
        english: How many steps is it to Ieyasu’s tomb?
        responses:
          - target: 二百七段です。
            pronunciation: nihyaku nanadan desu
            meaning: Two hundred and seven.
          - target: 二百段ほどで、上に休憩所があります。
            pronunciation: nihyakudan hodo de, ue ni kyūkeijo ga arimasu
            audioText: 二百段ほどで、上にキュウケイジョがあります。
            meaning: About two hundred, with a rest area at the top.
      dragon:
        target: 鳴き龍の音はどこで聞けますか？
        pronunciation: nakiryū no oto wa doko de kikemasu ka
        audioText: ナキリュウの音はどこで聞けますか？
        english: Where can I hear the crying dragon?
        responses:
          - target: 陽明門の左下のお堂です。
            pronunciation: yōmeimon no hidarishita no odō desu
            audioText: ようめいもんの左下のお堂です。
            meaning: In the hall below and left of the Yōmei gate.
          - target: こちらです。拍子木を打ちますのでお静かに。
            pronunciation: kochira desu. hyōshigi o uchimasu node oshizuka ni
            audioText: こちらです。ひょうしぎを打ちますのでお静かに。
            meaning: In here. Quiet please, while I strike the clappers.
      pillar:
        isSmallTalk: true
        target: 逆さの柱はどれですか？
        pronunciation: sakasa no hashira wa dore desu ka
        english: Which pillar is upside down?
        responses:
          - target: 門をくぐって左側です。
            pronunciation: mon o kugutte hidarigawa desu
            meaning: On the left as you pass through the gate.
          - target: これです。わざと未完成にした魔よけです。
            pronunciation: kore desu. wazato mikansei ni shita mayoke desu
            meaning: This one. It was left imperfect to ward off evil.
  rinno-ji:
    name: Rinnō-ji
    localName: 日光山輪王寺
    kind: Temple
    scenario: shrine_temple
    position: [36.7546, 139.6009]
    matchRadiusM: 130
    note: >-
      Nikkō’s chief temple was founded in the eighth century. Ask for “Sanbutsudō”, the red hall with three gilded figures, and take no
      photographs inside. If you are going on to Taiyū-in, ask about a joint ticket here.
    phrases:
      garden:
        target: 逍遥園の池は別の券ですか？
        pronunciation: shōyōen no ike wa betsu no ken desu ka
        audioText: しょうようえんの池は別の券ですか？
        english: Is the Shōyō-en pond garden a separate ticket?
        responses:
          - target: はい、宝物殿と共通です。
            pronunciation: hai, hōmotsuden to kyōtsū desu
            audioText: はい、ホウモツデンと共通です。
            meaning: Yes, shared with the treasure house.
          - target: はい、向かいの受付でどうぞ。
            pronunciation: hai, mukai no uketsuke de dōzo
            meaning: Yes, from the desk opposite.
      fire:
        target: 護摩のお焚き上げは見られますか？
        pronunciation: goma no otakiage wa miraremasu ka
        audioText: ごまのおたき上げは見られますか？
        english: Can I watch the fire ritual?
        responses:
          - target: 裏の護摩堂で毎日行います。
            pronunciation: ura no gomadō de mainichi okonaimasu
            audioText: 裏のごまどうで毎日おこないます。
            meaning: It’s held daily in the hall behind.
          - target: 次は二時からです。
            pronunciation: tsugi wa niji kara desu
            meaning: The next is at two.
      three:
        isSmallTalk: true
        target: 三仏堂の仏様はどの山を表していますか？
        pronunciation: sanbutsudō no hotokesama wa dono yama o arawashite imasu ka
        audioText: さんぶつどうのホトケサマはどの山を表していますか？
        english: Which mountains do the three Buddhas represent?
        responses:
          - target: 男体山など、日光の三つの山です。
            pronunciation: nantaisan nado, nikkō no mittsu no yama desu
            audioText: なんたいさんなど、日光の三つの山です。
            meaning: Nikkō’s three peaks, including Nantai.
          - target: 父、母、子に見立てた三つの山です。
            pronunciation: chichi, haha, ko ni mitateta mittsu no yama desu
            meaning: Three peaks seen as father, mother and child.
      horse:
        isSmallTalk: true
        target: 頭に馬が載っている観音様はどれですか？
        pronunciation: atama ni uma ga notte iru kannon-sama wa dore desu ka
        english: Which Kannon has a horse on its head?
        responses:
          - target: 向かって左です。
            pronunciation: mukatte hidari desu
            meaning: The one on the left.
          - target: 怒ったお顔の馬頭観音です。
            pronunciation: okotta okao no batō kannon desu
            audioText: 怒ったお顔のばとう観音です。
            meaning: The Batō Kannon, with the fierce face.
  taiyuin:
    name: Taiyū-in
    localName: 輪王寺大猷院
    kind: Mausoleum
    scenario: shrine_temple
    position: [36.7566, 139.5938]
    matchRadiusM: 130
    note: >-
      The mausoleum of the third shogun, Iemitsu, climbs through a series of gates in deep forest. It is far quieter than his grandfather’s
      shrine, so keep your voice down. Remove your shoes for the prayer hall, and sit on the mats if a priest begins an explanation.
    phrases:
      prayer-hall:
        target: 拝殿の中に上がってもいいですか？
        pronunciation: haiden no naka ni agatte mo ii desu ka
        english: May I go up into the prayer hall?
        responses:
          - target: どうぞ。靴はこちらで脱いでください。
            pronunciation: dōzo. kutsu wa kochira de nuide kudasai
            meaning: Please do. Take your shoes off here.
          - target: はい。ただ、撮影はご遠慮ください。
            pronunciation: hai. tada, satsuei wa goenryo kudasai
            meaning: Yes, but please don’t take photographs.
      guardians:
        target: 四色の夜叉の門はこの上ですか？
        pronunciation: yonshoku no yasha no mon wa kono ue desu ka
        audioText: よんしょくのやしゃの門はこの上ですか？
        english: Is the gate with the four coloured demons further up?
        responses:
          - target: はい、次の門です。
            pronunciation: hai, tsugi no mon desu
            meaning: Yes, it’s the next gate.
          - target: はい、青い夜叉の膝も見てください。
            pronunciation: hai, aoi yasha no hiza mo mite kudasai
            audioText: はい、青いやしゃの膝も見てください。
            meaning: Yes. Look at the blue one’s knees.
      tomb:
        target: 家光公のお墓まで行けますか？
        pronunciation: iemitsu-kō no ohaka made ikemasu ka
        audioText: いえみつこうのお墓まで行けますか？
        english: Can I go as far as Iemitsu’s tomb?
        responses:
          - target: 白い門の前までです。
            pronunciation: shiroi mon no mae made desu
            meaning: Only as far as the white gate.
          - target: 奥は非公開です。
            pronunciation: oku wa hikōkai desu
            meaning: The inner part is closed.
      colours:
        isSmallTalk: true
        target: 東照宮より色が落ち着いているのはなぜですか？
        pronunciation: tōshōgū yori iro ga ochitsuite iru no wa naze desu ka
        english: Why are the colours quieter than at Tōshō-gū?
        responses:
          - target: 祖父をしのいではならない、という遺言です。
            pronunciation: sofu o shinoide wa naranai, to iu yuigon desu
            meaning: His will said not to outshine his grandfather.
          - target: 遠慮して、金と黒を基調にしたんです。
            pronunciation: enryo shite, kin to kuro o kichō ni shita n desu
            audioText: 遠慮して、きんと黒を基調にしたんです。
            meaning: Out of deference, it keeps to gold and black.
      lanterns:
        isSmallTalk: true
        target: たくさんの灯籠は誰が贈ったんですか？
        pronunciation: takusan no tōrō wa dare ga okutta n desu ka
        audioText: たくさんのトウロウは誰が贈ったんですか？
        english: Who gave all these lanterns?
        responses:
          - target: 全国の大名です。
            pronunciation: zenkoku no daimyō desu
            meaning: Feudal lords from all over Japan.
          - target: 大名たちで、位が高いほど奥にあります。
            pronunciation: daimyōtachi de, kurai ga takai hodo oku ni arimasu
            meaning: The lords. The higher the rank, the further in.
  futarasan:
    name: Futarasan Shrine
    localName: 日光二荒山神社
    kind: Shrine
    scenario: shrine_temple
    position: [36.7584, 139.5964]
    matchRadiusM: 90
    note: >-
      Older than its famous neighbour, this shrine worships Nikkō’s mountains. Clap when you pray here, unlike at the temple next door. Ask
      for “shin’en”, the small paid garden, to see the sacred spring and the haunted lantern.
    phrases:
      garden-entrance:
        target: 霊泉のある庭へはどこから入りますか？
        pronunciation: reisen no aru niwa e wa doko kara hairimasu ka
        audioText: れいせんのある庭へはどこからはいりますか？
        english: Where do I go in for the garden with the sacred spring?
        responses:
          - target: 拝殿の左側です。
            pronunciation: haiden no hidarigawa desu
            meaning: To the left of the prayer hall.
          - target: こちらです。入園料をお願いします。
            pronunciation: kochira desu. nyūenryō o onegai shimasu
            meaning: Right here. There’s an entry fee.
      lantern:
        target: 化け灯籠の刀傷はどこですか？
        pronunciation: bakedōrō no katanakizu wa doko desu ka
        audioText: 化けどうろうのカタナキズはどこですか？
        english: Where are the sword cuts on the ghost lantern?
        responses:
          - target: 縁をよく見てください。
            pronunciation: fuchi o yoku mite kudasai
            audioText: ふちをよく見てください。
            meaning: Look closely at the edges.
          - target: あちこちです。侍がお化けと間違えたんです。
            pronunciation: achikochi desu. samurai ga obake to machigaeta n desu
            meaning: All over. Samurai mistook it for a ghost.
      spring:
        target: 二荒霊泉の水は飲めますか？
        pronunciation: futara reisen no mizu wa nomemasu ka
        audioText: ふたられいせんの水は飲めますか？
        english: Can I drink from the sacred spring?
        responses:
          - target: くみ場の水をどうぞ。
            pronunciation: kumiba no mizu o dōzo
            audioText: くみばの水をどうぞ。
            meaning: Take it from the spout provided.
          - target: 隣の茶屋で、この水のコーヒーも飲めます。
            pronunciation: tonari no chaya de, kono mizu no kōhī mo nomemasu
            meaning: The teahouse makes coffee with it too.
      couple:
        target: 夫婦杉はどの木ですか？
        pronunciation: meotosugi wa dono ki desu ka
        audioText: メオトスギはどの木ですか？
        english: Which are the husband and wife cedars?
        responses:
          - target: 根が一つになっている二本です。
            pronunciation: ne ga hitotsu ni natte iru nihon desu
            meaning: The two that share one root.
          - target: 門の横です。三本のほうは親子杉です。
            pronunciation: mon no yoko desu. sanbon no hō wa oyakosugi desu
            audioText: 門の横です。三本のほうはオヤコスギです。
            meaning: By the gate. The group of three is the family.
      mountain:
        target: 男体山の登山受付はここですか？
        pronunciation: nantaisan no tozan uketsuke wa koko desu ka
        audioText: なんたいさんの登山受付はここですか？
        english: Do I register here to climb Mount Nantai?
        responses:
          - target: 中禅寺湖の中宮祠です。
            pronunciation: chūzenjiko no chūgūshi desu
            audioText: チュウゼンジコのちゅうぐうしです。
            meaning: That’s at our shrine by Lake Chūzenji.
          - target: いいえ。冬の間は登れません。
            pronunciation: iie. fuyu no aida wa noboremasen
            audioText: いいえ。冬のアイダは登れません。
            meaning: No, and it’s closed through the winter.
  shinkyo:
    name: Shinkyō Bridge
    localName: 神橋
    englishName: Sacred Bridge
    kind: Bridge
    scenario: outdoor_sight
    position: [36.7533, 139.604]
    matchRadiusM: 60
    note: >-
      The sacred red bridge marks the entrance to the shrines. A fee lets you walk onto it, but the best view is free from the road bridge
      alongside.
    phrases:
      cross:
        target: 神橋を渡って向こう側へ抜けられますか？
        pronunciation: shinkyō o watatte mukōgawa e nukeraremasu ka
        audioText: しんきょうを渡って向こう側へ抜けられますか？
        english: Can I cross the sacred bridge and carry on?
        responses:
          - target: 通り抜けはできず、戻っていただきます。
            pronunciation: tōrinuke wa dekizu, modotte itadakimasu
            meaning: No, you have to come back the same way.
          - target: 東照宮へは隣の橋をお使いください。
            pronunciation: tōshōgū e wa tonari no hashi o otsukai kudasai
            meaning: For the shrines, use the next bridge.
      abyss:
        target: 憾満ヶ淵のお地蔵様まで歩けますか？
        pronunciation: kanmangafuchi no ojizō-sama made arukemasu ka
        audioText: かんまんがふちのお地蔵様まで歩けますか？
        english: Can I walk to the Jizō statues at Kanmangafuchi?
        responses:
          - target: 川の上流へ二十五分ほどです。
            pronunciation: kawa no jōryū e nijūgofun hodo desu
            audioText: 川の上流へにじゅうごふんほどです。
            meaning: About twenty-five minutes upstream.
          - target: はい、暗くなる前に戻ってくださいね。
            pronunciation: hai, kuraku naru mae ni modotte kudasai ne
            meaning: Yes, but be back before dark.
      snakes:
        isSmallTalk: true
        target: 蛇が橋になった伝説を教えてください。
        pronunciation: hebi ga hashi ni natta densetsu o oshiete kudasai
        english: Tell me the legend of the snakes that became a bridge.
        responses:
          - target: お坊さんが祈ると、二匹の蛇が現れたんです。
            pronunciation: obōsan ga inoru to, nihiki no hebi ga arawareta n desu
            meaning: A monk prayed, and two snakes appeared.
          - target: こちらの紙に英語で書いてあります。
            pronunciation: kochira no kami ni eigo de kaite arimasu
            meaning: It’s in English on this sheet.
      who:
        isSmallTalk: true
        target: 昔は誰が渡れたんですか？
        pronunciation: mukashi wa dare ga watareta n desu ka
        english: Who was allowed across in the old days?
        responses:
          - target: 将軍や天皇の使いなどです。
            pronunciation: shōgun ya tennō no tsukai nado desu
            meaning: The shogun, imperial envoys and the like.
          - target: 庶民は渡れませんでした。
            pronunciation: shomin wa wataremasen deshita
            meaning: Not ordinary people.
  kegon-falls:
    name: Kegon Falls
    localName: 華厳滝
    kind: Waterfall
    scenario: outdoor_sight
    position: [36.7385, 139.5025]
    matchRadiusM: 200
    note: >-
      Lake Chūzenji drains over this 97-metre drop. The upper platform is free, and a lift through the rock goes to a lower one. It is much
      colder here than in town.
    phrases:
      lift:
        target: 滝つぼの近くへ下りるエレベーターはどこですか？
        pronunciation: takitsubo no chikaku e oriru erebētā wa doko desu ka
        english: Where is the lift down to the foot of the falls?
        responses:
          - target: 駐車場の奥の建物です。
            pronunciation: chūshajō no oku no tatemono desu
            meaning: In the building behind the car park.
          - target: こちらです。券は往復です。
            pronunciation: kochira desu. ken wa ōfuku desu
            meaning: Here. The ticket covers both ways.
      fog:
        target: 霧が出ていますが、下から滝は見えますか？
        pronunciation: kiri ga dete imasu ga, shita kara taki wa miemasu ka
        english: It’s foggy. Can the falls be seen from below?
        responses:
          - target: 今は音しか聞こえません。
            pronunciation: ima wa oto shika kikoemasen
            meaning: You can only hear them at the moment.
          - target: 下は見えています。この映像をどうぞ。
            pronunciation: shita wa miete imasu. kono eizō o dōzo
            meaning: It’s clear down there. Look at this live picture.
      lake:
        target: 中禅寺湖の遊覧船まで歩いて行けますか？
        pronunciation: chūzenjiko no yūransen made aruite ikemasu ka
        audioText: チュウゼンジコの遊覧船まで歩いて行けますか？
        english: Can I walk to the Lake Chūzenji cruise pier?
        responses:
          - target: 赤い鳥居の先で、十分ほどです。
            pronunciation: akai torii no saki de, juppun hodo desu
            audioText: 赤い鳥居の先で、じゅっぷんほどです。
            meaning: It’s past the red gate, about ten minutes.
          - target: 行けますが、冬は運休です。
            pronunciation: ikemasu ga, fuyu wa unkyū desu
            meaning: You can, but boats don’t run in winter.
      freeze:
        isSmallTalk: true
        target: 冬は滝が凍りますか？
        pronunciation: fuyu wa taki ga kōrimasu ka
        english: Do the falls freeze in winter?
        responses:
          - target: 周りの細い滝が青く凍ります。
            pronunciation: mawari no hosoi taki ga aoku kōrimasu
            meaning: The small side falls freeze blue.
          - target: 真ん中は凍らずに流れています。
            pronunciation: mannaka wa kōrazu ni nagarete imasu
            meaning: The main fall keeps flowing.
  tobu-nikko-station:
    name: Tōbu Nikkō Station
    localName: 東武日光駅
    scenario: train_station
    position: [36.7476, 139.6195]
    matchRadiusM: 110
    note: >-
      Tōbu trains from Asakusa end here, a few minutes from the JR station. Buses for the shrines and the lake leave from the forecourt. In
      autumn the lake road jams for hours.
    phrases:
      heritage-bus:
        answerInput: number
        target: 世界遺産めぐりのバスはどの乗り場ですか？
        pronunciation: sekai isan meguri no basu wa dono noriba desu ka
        audioText: 世界遺産めぐりのバスはどのノリバですか？
        english: Which stand is the World Heritage loop bus?
        responses:
          - target: 駅を出て正面の二番です。
            pronunciation: eki o dete shōmen no niban desu
            meaning: Stand two, straight outside.
          - target: 渋滞中なので、歩いたほうが早いですよ。
            pronunciation: jūtaichū na node, aruita hō ga hayai desu yo
            meaning: With this traffic it’s quicker to walk.
      lake-pass:
        target: 中禅寺湖までのフリーパスはありますか？
        pronunciation: chūzenjiko made no furī pasu wa arimasu ka
        audioText: チュウゼンジコまでのフリーパスはありますか？
        english: Is there a bus pass as far as Lake Chūzenji?
        responses:
          - target: 二日間有効のものがございます。
            pronunciation: futsukakan yūkō no mono ga gozaimasu
            audioText: ふつかかん有効のものがございます。
            meaning: There’s one valid for two days.
          - target: 湯元まで行かれるなら、別の券です。
            pronunciation: yumoto made ikareru nara, betsu no ken desu
            audioText: ゆもとまで行かれるなら、別の券です。
            meaning: If you’re going on to Yumoto, it’s a different one.
      bends:
        target: いろは坂は今、渋滞していますか？
        pronunciation: irohazaka wa ima, jūtai shite imasu ka
        audioText: イロハザカは今、渋滞していますか？
        english: Is the Irohazaka hairpin road jammed now?
        responses:
          - target: 紅葉で、三時間かかっています。
            pronunciation: kōyō de, sanjikan kakatte imasu
            audioText: こうようで、三時間かかっています。
            meaning: It’s taking three hours, with the autumn leaves.
          - target: 順調です。五十分ほどで着きます。
            pronunciation: junchō desu. gojuppun hodo de tsukimasu
            audioText: 順調です。ごじゅっぷんほどで着きます。
            meaning: It’s clear. You’ll be there in about fifty minutes.
      spacia:
        target: 浅草へ帰るスペーシアに空きはありますか？
        pronunciation: asakusa e kaeru supēshia ni aki wa arimasu ka
        audioText: 浅草へ帰るスペーシアにあきはありますか？
        english: Are there seats on the Spacia back to Asakusa?
        responses:
          - target: 五時台ならございます。
            pronunciation: gojidai nara gozaimasu
            meaning: There are on the one after five.
          - target: 下今市で乗り換える便なら取れます。
            pronunciation: shimoimaichi de norikaeru bin nara toremasu
            audioText: しもいまいちで乗り換える便なら取れます。
            meaning: Only if you change at Shimo-Imaichi.
  kanaya-hotel:
    name: Nikkō Kanaya Hotel
    localName: 日光金谷ホテル
    scenario: hotel
    position: [36.7521, 139.6041]
    matchRadiusM: 90
    note: >-
      Founded in 1873, this is Japan’s oldest surviving resort hotel, on a rise above the sacred bridge. Non-residents can ask for the
      “hyakunen karē”, a curry from an old hotel recipe. Check at reception before exploring the carved woodwork beyond the lobby.
    phrases:
      curry:
        target: 百年ライスカレーはどこでいただけますか？
        pronunciation: hyakunen raisu karē wa doko de itadakemasu ka
        english: Where can I have the hundred-year curry?
        responses:
          - target: 一階のラウンジでお出ししております。
            pronunciation: ikkai no raunji de odashi shite orimasu
            meaning: It’s served in the ground-floor lounge.
          - target: お昼のみのご提供でございます。
            pronunciation: ohiru nomi no goteikyō de gozaimasu
            meaning: It’s served at lunchtime only.
      trout:
        target: 夕食に虹鱒のソテーはありますか？
        pronunciation: yūshoku ni nijimasu no sotē wa arimasu ka
        audioText: 夕食ににじますのソテーはありますか？
        english: Is the sautéed rainbow trout on at dinner?
        responses:
          - target: はい、伝統のコースに入っております。
            pronunciation: hai, dentō no kōsu ni haitte orimasu
            meaning: Yes, it’s on the traditional menu.
          - target: はい、骨はお取りしましょうか？
            pronunciation: hai, hone wa otori shimashō ka
            meaning: Yes. Shall we bone it for you?
      tour:
        target: 館内の歴史ツアーに参加できますか？
        pronunciation: kannai no rekishi tsuā ni sanka dekimasu ka
        english: Can I join the history tour of the hotel?
        responses:
          - target: ご宿泊の方は夕方にご案内します。
            pronunciation: goshukuhaku no kata wa yūgata ni goannai shimasu
            audioText: ご宿泊のカタは夕方にご案内します。
            meaning: We take residents round in the late afternoon.
          - target: 本日はございませんが、展示室をどうぞ。
            pronunciation: honjitsu wa gozaimasen ga, tenjishitsu o dōzo
            meaning: There’s none today, but do see the exhibition room.
      fireplace:
        isSmallTalk: true
        target: バーの石の暖炉に火は入りますか？
        pronunciation: bā no ishi no danro ni hi wa hairimasu ka
        english: Is the stone fireplace in the bar lit?
        responses:
          - target: 寒い季節には毎晩たいております。
            pronunciation: samui kisetsu ni wa maiban taite orimasu
            meaning: Every night in the cold season.
          - target: 今の時期は使っておりません。
            pronunciation: ima no jiki wa tsukatte orimasen
            meaning: Not at this time of year.
  tamozawa-villa:
    name: Tamozawa Imperial Villa
    localName: 日光田母沢御用邸記念公園
    kind: Palace
    scenario: museum
    position: [36.7524, 139.5913]
    matchRadiusM: 140
    note: >-
      This wooden summer palace of 1899 has 106 rooms from three different eras. You tour it in socks, and the floors are icy in winter.
    phrases:
      garden-after-house:
        target: 建物を見たあと、庭にも出られますか？
        pronunciation: tatemono o mita ato, niwa ni mo deraremasu ka
        english: Can I go out into the garden after seeing the house?
        responses:
          - target: はい、玄関で靴を履いてからどうぞ。
            pronunciation: hai, genkan de kutsu o haite kara dōzo
            meaning: Yes, once you’ve put your shoes on at the entrance.
          - target: 雪のため、一部は通れません。
            pronunciation: yuki no tame, ichibu wa tōremasen
            meaning: Part of it is closed because of snow.
      cherry:
        target: 樹齢四百年のしだれ桜はどこですか？
        pronunciation: jurei yonhyakunen no shidarezakura wa doko desu ka
        audioText: 樹齢四百年のしだれざくらはどこですか？
        english: Where is the four-hundred-year-old weeping cherry?
        responses:
          - target: 皇后のお部屋の前です。
            pronunciation: kōgō no oheya no mae desu
            meaning: Outside the empress’s rooms.
          - target: お庭から見られます。花は四月です。
            pronunciation: oniwa kara miraremasu. hana wa shigatsu desu
            meaning: You can see it from the garden. It flowers in April.
      audience:
        isSmallTalk: true
        target: 天皇が来客と会われた部屋はどこですか？
        pronunciation: tennō ga raikyaku to awareta heya wa doko desu ka
        english: In which room did the emperor receive visitors?
        responses:
          - target: この先の謁見所です。
            pronunciation: kono saki no ekkenjo desu
            audioText: この先のえっけんじょです。
            meaning: The audience chamber, just ahead.
          - target: 畳にじゅうたんを敷いた部屋です。
            pronunciation: tatami ni jūtan o shiita heya desu
            meaning: The one with carpet laid over tatami.
      billiards:
        isSmallTalk: true
        target: ビリヤード台は当時のものですか？
        pronunciation: biriyādodai wa tōji no mono desu ka
        english: Is the billiard table from the period?
        responses:
          - target: 資料をもとに再現したものです。
            pronunciation: shiryō o moto ni saigen shita mono desu
            meaning: It’s a reproduction based on records.
          - target: 詳しくは横の説明をご覧ください。
            pronunciation: kuwashiku wa yoko no setsumei o goran kudasai
            meaning: See the notice beside it for details.
      shelter:
        isSmallTalk: true
        target: 庭の穴は防空壕ですか？
        pronunciation: niwa no ana wa bōkūgō desu ka
        audioText: 庭の穴はボウクウゴウですか？
        english: Are the openings in the garden air-raid shelters?
        responses:
          - target: はい、戦時中に皇太子が疎開されました。
            pronunciation: hai, senjichū ni kōtaishi ga sokai saremashita
            meaning: Yes, the crown prince was evacuated here in the war.
          - target: そうです。中には入れません。
            pronunciation: sō desu. naka ni wa hairemasen
            audioText: そうです。中にはハイれません。
            meaning: They are. You can’t go in.
  edo-wonderland:
    name: Edo Wonderland
    localName: 日光江戸村
    kind: Theme Park
    scenario: attraction
    position: [36.7908, 139.6973]
    matchRadiusM: 350
    note: >-
      This recreated Edo town has costumed residents, ninja shows and dressing-up. Staff stay in character, so try “katajikenai”, a
      samurai’s thank you. At some shows you are handed paper to wrap a coin in and toss on stage at the end.
    phrases:
      ninja:
        answerInput: time
        target: 次の忍者ショーは何時からですか？
        pronunciation: tsugi no ninja shō wa nanji kara desu ka
        audioText: 次の忍者ショーはなんじからですか？
        english: When is the next ninja show?
        responses:
          - target: 一時からでござる。
            pronunciation: ichiji kara de gozaru
            meaning: At one o’clock, good traveller.
          - target: 間もなくです。お急ぎください。
            pronunciation: mamonaku desu. oisogi kudasai
            meaning: Very soon. Please hurry.
      costume:
        target: 侍に変身したいです。
        pronunciation: samurai ni henshin shitai desu
        english: I’d like to dress up as a samurai.
        responses:
          - target: 入口近くの変身処へどうぞ。
            pronunciation: iriguchi chikaku no henshindokoro e dōzo
            audioText: 入口近くのヘンシンドコロへどうぞ。
            meaning: Go to the costume house near the entrance.
          - target: 今は一時間待ちです。
            pronunciation: ima wa ichijikan machi desu
            meaning: There’s an hour’s wait just now.
      paper:
        target: この白い紙は何に使いますか？
        pronunciation: kono shiroi kami wa nani ni tsukaimasu ka
        audioText: この白い紙はなにに使いますか？
        english: What’s this white paper for?
        responses:
          - target: 小銭を包んで、最後に舞台へ投げます。
            pronunciation: kozeni o tsutsunde, saigo ni butai e nagemasu
            meaning: Wrap a coin in it and toss it on stage at the end.
          - target: おひねり用です。お気持ちで結構です。
            pronunciation: ohineriyō desu. okimochi de kekkō desu
            meaning: It’s for a tip, if you feel like it.
      parade:
        target: 花魁道中はどこを通りますか？
        pronunciation: oiran dōchū wa doko o tōrimasu ka
        audioText: おいらん道中はどこを通りますか？
        english: Where does the courtesan’s procession pass?
        responses:
          - target: 橋の辺りでお待ちください。
            pronunciation: hashi no atari de omachi kudasai
            meaning: Wait near the bridge.
          - target: 今日は雨で取りやめです。
            pronunciation: kyō wa ame de toriyame desu
            meaning: It’s off today because of the rain.
  yuzawaya:
    name: Yuzawaya
    localName: 湯沢屋
    kind: Sweet Shop
    scenario: bakery
    position: [36.752, 139.6072]
    matchRadiusM: 60
    note: >-
      This shop near the sacred bridge has supplied Nikkō’s shrines and temples with steamed buns since 1804. Ask for “saka manjū” and say
      how many. They firm up quickly, so buy only what you will eat soon, or ask how to warm them again.
    phrases:
      bun:
        target: 蒸したての酒まんじゅうを一つください。
        pronunciation: mushitate no sakamanjū o hitotsu kudasai
        audioText: 蒸したてのさかまんじゅうを一つください。
        english: One freshly steamed sake bun, please.
        responses:
          - target: 熱いうちにどうぞ。
            pronunciation: atsui uchi ni dōzo
            meaning: Eat it while it’s hot.
          - target: 隣の茶屋で、お茶と一緒に召し上がれますよ。
            pronunciation: tonari no chaya de, ocha to issho ni meshiagaremasu yo
            meaning: You can have it with tea next door.
      hard:
        target: 固くなったまんじゅうはどうやって食べればいいですか？
        pronunciation: kataku natta manjū wa dō yatte tabereba ii desu ka
        english: How do I eat the buns once they’ve hardened?
        responses:
          - target: 焼くと香ばしくなります。
            pronunciation: yaku to kōbashiku narimasu
            meaning: Toast them and they’re lovely.
          - target: 天ぷらにしてもおいしいですよ。
            pronunciation: tenpura ni shite mo oishii desu yo
            meaning: They’re good as tempura too.
      jelly:
        isSmallTalk: true
        target: 日光では冬も水ようかんを食べるんですか？
        pronunciation: nikkō de wa fuyu mo mizuyōkan o taberu n desu ka
        english: Do people in Nikkō eat soft bean jelly in winter too?
        responses:
          - target: はい、お正月にも食べます。
            pronunciation: hai, oshōgatsu ni mo tabemasu
            meaning: Yes, even at New Year.
          - target: 一年中です。冷やしてお持ちください。
            pronunciation: ichinenjū desu. hiyashite omochi kudasai
            meaning: All year. Keep it chilled.
      offering:
        isSmallTalk: true
        target: このおまんじゅうは東照宮にも納めていますか？
        pronunciation: kono omanjū wa tōshōgū ni mo osamete imasu ka
        english: Do you supply these buns to Tōshō-gū too?
        responses:
          - target: はい、昔からお納めしています。
            pronunciation: hai, mukashi kara oosame shite imasu
            meaning: Yes, we have for generations.
          - target: ええ、お寺にもお届けしています。
            pronunciation: ē, otera ni mo otodoke shite imasu
            meaning: Yes, and to the temple as well.
