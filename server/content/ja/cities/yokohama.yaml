name: Yokohama
localName: 横浜
countryCode: JP
position: [35.4437, 139.638]
radiusKm: 14
venues:
  chinatown:
    name: Yokohama Chinatown
    localName: 横浜中華街
    kind: Food District
    scenario: restaurant
    position: [35.4429, 139.646]
    matchRadiusM: 280
    note: >-
      Japan’s largest Chinatown has hundreds of restaurants inside its painted gates. Pushy chestnut sellers are a known nuisance, so do not
      accept samples unless you mean to buy.
    phrases:
      dumplings:
        target: 焼き小籠包を四個ください。
        pronunciation: yaki shōronpō o yonko kudasai
        audioText: 焼きしょうろんぽうをよんこください。
        english: Four pan-fried soup dumplings, please.
        responses:
          - target: スープが飛ぶので、先に穴を開けてください。
            pronunciation: sūpu ga tobu node, saki ni ana o akete kudasai
            meaning: Make a hole first, or the soup will squirt.
          - target: 今焼いています。三分待って。
            pronunciation: ima yaite imasu. sanpun matte
            audioText: 今焼いています。さんぷん待って。
            meaning: They’re cooking. Three minutes.
      dim-sum:
        target: 飲茶の食べ放題は時間制限がありますか？
        pronunciation: yamucha no tabehōdai wa jikan seigen ga arimasu ka
        audioText: やむちゃの食べ放題は時間制限がありますか？
        english: Is there a time limit on the all-you-can-eat dim sum?
        responses:
          - target: 平日は無制限です。
            pronunciation: heijitsu wa museigen desu
            meaning: Not on weekdays.
          - target: 二時間です。残すと追加料金です。
            pronunciation: nijikan desu. nokosu to tsuika ryōkin desu
            meaning: Two hours, with a charge for leftovers.
      chestnuts:
        target: 甘栗は要りません。
        pronunciation: amaguri wa irimasen
        english: I don’t want any chestnuts.
        responses:
          - target: 一つだけ味見してみて。
            pronunciation: hitotsu dake ajimi shite mite
            meaning: Just try one.
          - target: はい、またどうぞ。
            pronunciation: hai, mata dōzo
            meaning: All right, another time.
      lion-dance:
        target: 春節の獅子舞はどの通りを回りますか？
        pronunciation: shunsetsu no shishimai wa dono tōri o mawarimasu ka
        audioText: 春節のシシマイはどの通りを回りますか？
        english: Which streets does the New Year lion dance visit?
        responses:
          - target: 夕方から街じゅうを回ります。
            pronunciation: yūgata kara machijū o mawarimasu
            meaning: It goes all round the district from late afternoon.
          - target: 爆竹の音がするほうですよ。
            pronunciation: bakuchiku no oto ga suru hō desu yo
            meaning: Follow the sound of firecrackers.
  kanteibyo:
    name: Kanteibyō
    localName: 横浜関帝廟
    englishName: Guan Di Temple
    kind: Temple
    scenario: shrine_temple
    position: [35.4424, 139.6452]
    matchRadiusM: 40
    note: >-
      Chinatown’s temple honours the general Guan Yu as a god of honest trade. The courtyard is free; buy incense if you wish to enter the
      hall.
    phrases:
      incense:
        target: 五本のお線香はどの順で供えればいいですか？
        pronunciation: gohon no osenkō wa dono jun de sonaereba ii desu ka
        english: In what order do I offer the five incense sticks?
        responses:
          - target: 香炉の番号順に一本ずつです。
            pronunciation: kōro no bangōjun ni ippon zutsu desu
            meaning: One in each burner, following the numbers.
          - target: まず天の神様からです。
            pronunciation: mazu ten no kamisama kara desu
            meaning: Start with the god of heaven.
      blocks:
        target: 三日月の形の木はどうやって使うんですか？
        pronunciation: mikazuki no katachi no ki wa dō yatte tsukau n desu ka
        english: How do I use the crescent-shaped blocks?
        responses:
          - target: 二つ一緒に床に落とします。
            pronunciation: futatsu issho ni yuka ni otoshimasu
            meaning: Drop both on the floor together.
          - target: 表と裏が出れば、そのおみくじで決まりです。
            pronunciation: omote to ura ga dereba, sono omikuji de kimari desu
            audioText: おもてと裏が出れば、そのおみくじで決まりです。
            meaning: One up and one down confirms your fortune stick.
      paper:
        target: 金色の紙はどこで燃やせばいいですか？
        pronunciation: kin’iro no kami wa doko de moyaseba ii desu ka
        audioText: きんいろの紙はどこで燃やせばいいですか？
        english: Where do I burn the gold paper?
        responses:
          - target: お参りのあと、外の炉でどうぞ。
            pronunciation: omairi no ato, soto no ro de dōzo
            meaning: In the furnace outside, after praying.
          - target: 係がご案内します。
            pronunciation: kakari ga goannai shimasu
            meaning: An attendant will show you.
      guan-yu:
        isSmallTalk: true
        target: 赤い顔の神様が関羽ですか？
        pronunciation: akai kao no kamisama ga kan’u desu ka
        audioText: 赤い顔の神様がかんうですか？
        english: Is the red-faced god Guan Yu?
        responses:
          - target: はい、三国志の武将です。
            pronunciation: hai, sangokushi no bushō desu
            meaning: Yes, the general from the Three Kingdoms.
          - target: ええ、商売の神様です。
            pronunciation: ē, shōbai no kamisama desu
            meaning: Yes, the god of business.
  cup-noodles-museum:
    name: Cup Noodles Museum
    localName: カップヌードルミュージアム 横浜
    scenario: museum
    position: [35.4555, 139.6389]
    matchRadiusM: 70
    note: >-
      The museum celebrates Momofuku Andō, inventor of instant noodles. Designing your own cup needs a timed ticket, and making noodles from
      flour needs an advance booking.
    phrases:
      own-cup:
        target: 自分のカップヌードルを作りたいです。
        pronunciation: jibun no kappu nūdoru o tsukuritai desu
        english: I’d like to make my own Cup Noodles.
        responses:
          - target: 整理券の時間に三階へどうぞ。
            pronunciation: seiriken no jikan ni sangai e dōzo
            audioText: 整理券の時間にさんがいへどうぞ。
            meaning: Go to level three at the time on your ticket.
          - target: 次は四時の回になります。
            pronunciation: tsugi wa yoji no kai ni narimasu
            audioText: 次はヨジの回になります。
            meaning: The next slot is at four.
      toppings:
        answerInput: number
        target: 具はいくつ選べますか？
        pronunciation: gu wa ikutsu erabemasu ka
        english: How many toppings can I choose?
        responses:
          - target: 四つです。スープは一つです。
            pronunciation: yottsu desu. sūpu wa hitotsu desu
            meaning: Four, and one soup.
          - target: 四つで、同じものでも大丈夫です。
            pronunciation: yottsu de, onaji mono de mo daijōbu desu
            meaning: Four, and they can all be the same.
      air-bag:
        target: このエアパッケージは飛行機に持ち込めますか？
        pronunciation: kono ea pakkēji wa hikōki ni mochikomemasu ka
        english: Can I take this inflatable bag on a plane?
        responses:
          - target: 空気を抜いてからお願いします。
            pronunciation: kūki o nuite kara onegai shimasu
            meaning: Let the air out first.
          - target: お肉入りは、国によって持ち込めません。
            pronunciation: oniku iri wa, kuni ni yotte mochikomemasen
            meaning: Some countries won’t admit it if it has meat.
      shed:
        target: 百福さんの研究小屋はどこですか？
        pronunciation: momofuku-san no kenkyūgoya wa doko desu ka
        audioText: ももふくさんの研究ごやはどこですか？
        english: Where is the replica of Momofuku’s work shed?
        responses:
          - target: 二階のシアターの先です。
            pronunciation: nikai no shiatā no saki desu
            meaning: Past the cinema on level two.
          - target: この奥です。中に入れますよ。
            pronunciation: kono oku desu. naka ni hairemasu yo
            audioText: この奥です。中にハイれますよ。
            meaning: Through here. You can go inside.
  ramen-museum:
    name: Shin-Yokohama Ramen Museum
    localName: 新横浜ラーメン博物館
    kind: Food Museum
    scenario: ramen_counter
    position: [35.5099, 139.6146]
    matchRadiusM: 50
    note: >-
      Ramen shops from around Japan fill a basement mock-up of a 1958 street. You pay to enter and then buy a ticket at each shop. Every
      adult who sits down must order.
    phrases:
      mini:
        target: どのお店にもミニラーメンはありますか？
        pronunciation: dono omise ni mo mini rāmen wa arimasu ka
        english: Does every shop do a mini ramen?
        responses:
          - target: はい、食べ比べにどうぞ。
            pronunciation: hai, tabekurabe ni dōzo
            meaning: Yes, so that you can compare.
          - target: はい、大人はお一人一杯お願いします。
            pronunciation: hai, otona wa ohitori ippai onegai shimasu
            audioText: はい、大人はおひとり一杯お願いします。
            meaning: Yes, but it’s one bowl per adult.
      regions:
        target: 今はどの地方のお店が入っていますか？
        pronunciation: ima wa dono chihō no omise ga haitte imasu ka
        english: Which regions’ shops are here at the moment?
        responses:
          - target: 北海道から九州まであります。
            pronunciation: hokkaidō kara kyūshū made arimasu
            meaning: Everywhere from Hokkaido to Kyushu.
          - target: この案内図に載っています。
            pronunciation: kono annaizu ni notte imasu
            meaning: They’re on this plan.
      shortest:
        target: 待ち時間が一番短いお店はどこですか？
        pronunciation: machijikan ga ichiban mijikai omise wa doko desu ka
        english: Which shop has the shortest wait?
        responses:
          - target: 階段の掲示板に出ています。
            pronunciation: kaidan no keijiban ni dete imasu
            meaning: It’s shown on the board by the stairs.
          - target: 奥のお店なら今すぐ入れます。
            pronunciation: oku no omise nara ima sugu hairemasu
            audioText: 奥のお店なら今すぐハイれます。
            meaning: The one at the back has seats now.
      bamboo:
        target: 青竹で麺を打つ体験はできますか？
        pronunciation: aodake de men o utsu taiken wa dekimasu ka
        audioText: あおだけで麺を打つ体験はできますか？
        english: Can I try making noodles with a bamboo pole?
        responses:
          - target: 一階で、予約の方が優先です。
            pronunciation: ikkai de, yoyaku no kata ga yūsen desu
            audioText: 一階で、予約のかたが優先です。
            meaning: On the ground floor, with priority for bookings.
          - target: 今日の枠は埋まりました。
            pronunciation: kyō no waku wa umarimashita
            meaning: Today’s places are taken.
  sankeien:
    name: Sankei-en
    localName: 三溪園
    kind: Garden
    scenario: outdoor_sight
    position: [35.417, 139.659]
    matchRadiusM: 350
    note: >-
      A silk merchant moved historic buildings from Kyoto and Kamakura into this large garden. Allow two hours, and ask for “naien”, the
      inner garden, which is easy to miss. Take off your shoes to go into the thatched farmhouse, and mind its steep stair.
    phrases:
      bus-back:
        target: 横浜駅へ戻るバス停はどこですか？
        pronunciation: yokohama eki e modoru basutei wa doko desu ka
        audioText: ヨコハマ駅へ戻るバス停はどこですか？
        english: Where is the bus stop for going back to Yokohama Station?
        responses:
          - target: 正門を出て、大通りまで歩いてください。
            pronunciation: seimon o dete, ōdōri made aruite kudasai
            meaning: Leave by the main gate and walk to the main road.
          - target: この地図をどうぞ。時刻表もあります。
            pronunciation: kono chizu o dōzo. jikokuhyō mo arimasu
            meaning: Take this map. There’s a timetable too.
      pagoda:
        target: 丘の上の三重塔まで登れますか？
        pronunciation: oka no ue no sanjūnotō made noboremasu ka
        audioText: 丘の上のサンジュウノトウまで登れますか？
        english: Can I walk up to the pagoda on the hill?
        responses:
          - target: 階段で十分ほどです。
            pronunciation: kaidan de juppun hodo desu
            audioText: 階段でじゅっぷんほどです。
            meaning: It’s about ten minutes of steps.
          - target: はい、京都から移した塔です。
            pronunciation: hai, kyōto kara utsushita tō desu
            meaning: Yes. It was moved here from Kyoto.
      farmhouse:
        target: 合掌造りの家には上がれますか？
        pronunciation: gasshōzukuri no ie ni wa agaremasu ka
        english: Can I go inside the thatched farmhouse?
        responses:
          - target: はい、いろりに火が入っています。
            pronunciation: hai, irori ni hi ga haitte imasu
            meaning: Yes, and the hearth is lit.
          - target: 今は修理中で、外観だけです。
            pronunciation: ima wa shūrichū de, gaikan dake desu
            meaning: It’s under repair, so only the outside.
      inner:
        target: 内苑の臨春閣はどちらですか？
        pronunciation: naien no rinshunkaku wa dochira desu ka
        audioText: ないえんのリンシュンカクはどちらですか？
        english: Which way is the Rinshunkaku villa in the inner garden?
        responses:
          - target: 池の右手の門の先です。
            pronunciation: ike no migite no mon no saki desu
            meaning: Through the gate to the right of the pond.
          - target: この先です。普段は外からの見学です。
            pronunciation: kono saki desu. fudan wa soto kara no kengaku desu
            meaning: Just ahead. It’s normally seen from outside.
      founder:
        isSmallTalk: true
        target: この庭を造ったのはどんな人ですか？
        pronunciation: kono niwa o tsukutta no wa donna hito desu ka
        english: Who created this garden?
        responses:
          - target: 生糸の商人、原三溪です。
            pronunciation: kiito no shōnin, hara sankei desu
            audioText: きいとの商人、ハラサンケイです。
            meaning: Sankei Hara, a silk merchant.
          - target: 記念館で詳しく紹介しています。
            pronunciation: kinenkan de kuwashiku shōkai shite imasu
            meaning: The memorial hall tells his story.
  red-brick-warehouse:
    name: Yokohama Red Brick Warehouse
    localName: 横浜赤レンガ倉庫
    kind: Historic Building
    scenario: shopping
    position: [35.4525, 139.6429]
    matchRadiusM: 130
    note: >-
      Two customs warehouses of the 1910s now hold shops, restaurants and a hall. Ask for “Aka Renga”, and for “nigōkan”, building two,
      where most of the food is. Fairs in the square may need their own ticket, so check before joining a queue.
    phrases:
      which:
        target: お店が多いのは何号館ですか？
        pronunciation: omise ga ōi no wa nangōkan desu ka
        audioText: お店が多いのはなんごうかんですか？
        english: Which building has most of the shops?
        responses:
          - target: 長いほうの二号館です。
            pronunciation: nagai hō no nigōkan desu
            meaning: Number two, the longer one.
          - target: 横浜のお土産なら一号館です。
            pronunciation: yokohama no omiyage nara ichigōkan desu
            meaning: For Yokohama souvenirs, number one.
      fair:
        target: 広場のイベントは入場券が要りますか？
        pronunciation: hiroba no ibento wa nyūjōken ga irimasu ka
        english: Do I need a ticket for the fair in the square?
        responses:
          - target: 今回は無料です。
            pronunciation: konkai wa muryō desu
            meaning: This one is free.
          - target: クリスマスマーケットは有料です。
            pronunciation: kurisumasu māketto wa yūryō desu
            meaning: The Christmas market charges.
      sea-bass:
        target: 横浜駅へ行く水上バスはどこですか？
        pronunciation: yokohama eki e iku suijō basu wa doko desu ka
        english: Where’s the water bus to Yokohama Station?
        responses:
          - target: 海側の桟橋です。
            pronunciation: umigawa no sanbashi desu
            meaning: At the pier on the sea side.
          - target: 今日の便はもう終わりました。
            pronunciation: kyō no bin wa mō owarimashita
            meaning: The last one has gone today.
      shorter:
        isSmallTalk: true
        target: 一号館が短いのはなぜですか？
        pronunciation: ichigōkan ga mijikai no wa naze desu ka
        english: Why is building one shorter?
        responses:
          - target: 関東大震災で半分壊れたんです。
            pronunciation: kantō daishinsai de hanbun kowareta n desu
            meaning: Half of it fell in the 1923 earthquake.
          - target: 地震のあと、小さく直したからです。
            pronunciation: jishin no ato, chiisaku naoshita kara desu
            meaning: It was rebuilt smaller after the earthquake.
  hikawa-maru:
    name: Hikawa Maru
    localName: 日本郵船氷川丸
    kind: Museum Ship
    scenario: museum
    position: [35.4467, 139.6513]
    matchRadiusM: 90
    note: >-
      This 1930 liner sailed to Seattle and is now moored off Yamashita Park. Follow the arrows through the Art Deco saloons, bridge and
      engine room. Step over the raised door sills, and tell the desk if steep stairs are difficult.
    phrases:
      avoid-stairs:
        target: 急な階段を使わずに船内を見学できますか？
        pronunciation: kyū na kaidan o tsukawazu ni sennai o kengaku dekimasu ka
        english: Can I see the ship without using the steep stairs?
        responses:
          - target: 入口と同じ階ならご覧いただけます。
            pronunciation: iriguchi to onaji kai nara goran itadakemasu
            meaning: You can see the deck that you enter on.
          - target: 機関室は階段だけなんです。
            pronunciation: kikanshitsu wa kaidan dake nan desu
            meaning: The engine room is by stairs only, I’m afraid.
      engine:
        target: 機関室まで下りられますか？
        pronunciation: kikanshitsu made oriraremasu ka
        english: Can I go down to the engine room?
        responses:
          - target: はい、順路の後半です。
            pronunciation: hai, junro no kōhan desu
            meaning: Yes, in the second half of the route.
          - target: はい、頭上にご注意ください。
            pronunciation: hai, zujō ni gochūi kudasai
            meaning: Yes. Mind your head.
      chaplin:
        isSmallTalk: true
        target: チャップリンが泊まった船室はどれですか？
        pronunciation: chappurin ga tomatta senshitsu wa dore desu ka
        english: Which cabin did Chaplin stay in?
        responses:
          - target: 一等特別室です。
            pronunciation: ittō tokubetsushitsu desu
            meaning: The first-class suite.
          - target: この先の、ステンドグラスの部屋です。
            pronunciation: kono saki no, sutendo gurasu no heya desu
            meaning: The one ahead with stained glass.
      crossing:
        isSmallTalk: true
        answerInput: number
        target: シアトルまで何日かかったんですか？
        pronunciation: shiatoru made nannichi kakatta n desu ka
        audioText: シアトルまでなんにちかかったんですか？
        english: How many days did it take to Seattle?
        responses:
          - target: 二週間ほどです。
            pronunciation: nishūkan hodo desu
            meaning: About two weeks.
          - target: 十三日前後でした。
            pronunciation: jūsannichi zengo deshita
            meaning: Around thirteen days.
      horn:
        isSmallTalk: true
        target: 汽笛は今も鳴りますか？
        pronunciation: kiteki wa ima mo narimasu ka
        english: Does the ship’s horn still sound?
        responses:
          - target: 毎日正午に鳴らします。
            pronunciation: mainichi shōgo ni narashimasu
            meaning: Every day at noon.
          - target: はい、年越しの瞬間にも鳴ります。
            pronunciation: hai, toshikoshi no shunkan ni mo narimasu
            meaning: Yes, and at midnight on New Year’s Eve.
  hotel-new-grand:
    name: Hotel New Grand
    localName: ホテルニューグランド
    scenario: hotel
    position: [35.4448, 139.6497]
    matchRadiusM: 70
    note: >-
      Opened in 1927 facing the harbour, this hotel claims to have invented seafood doria, spaghetti Napolitan and pudding à la mode. Ask
      for “Za Kafe” in the “honkan”, the old building, to try them. Give way to wedding parties on the blue staircase.
    phrases:
      harbour:
        target: 港が見える部屋に変えられますか？
        pronunciation: minato ga mieru heya ni kaeraremasu ka
        english: Can I change to a harbour-view room?
        responses:
          - target: タワー館にご用意できます。
            pronunciation: tawākan ni goyōi dekimasu
            meaning: We can offer one in the tower.
          - target: 花火の日は満室でございます。
            pronunciation: hanabi no hi wa manshitsu de gozaimasu
            meaning: We’re full on fireworks nights.
      doria:
        target: このホテル発祥のドリアとナポリタンはどこで食べられますか？
        pronunciation: kono hoteru hasshō no doria to naporitan wa doko de taberaremasu ka
        english: Where can I eat the doria and Napolitan that were invented here?
        responses:
          - target: 本館一階のザ・カフェでございます。
            pronunciation: honkan ikkai no za kafe de gozaimasu
            meaning: At The Café, in the main building.
          - target: あちらです。ただいま三十分待ちです。
            pronunciation: achira desu. tadaima sanjuppun machi desu
            audioText: あちらです。ただいまさんじゅっぷん待ちです。
            meaning: Over there. The wait is thirty minutes.
      staircase:
        target: 本館の大階段で写真を撮れますか？
        pronunciation: honkan no daikaidan de shashin o toremasu ka
        audioText: 本館のだいかいだんで写真を撮れますか？
        english: Can I take a photo on the grand staircase?
        responses:
          - target: 記念のお写真でしたらどうぞ。
            pronunciation: kinen no oshashin deshitara dōzo
            meaning: Personal photos are welcome.
          - target: 婚礼の撮影が終わるまでお待ちください。
            pronunciation: konrei no satsuei ga owaru made omachi kudasai
            meaning: Please wait until the wedding photos finish.
      macarthur:
        isSmallTalk: true
        target: マッカーサーが使った部屋は見学できますか？
        pronunciation: makkāsā ga tsukatta heya wa kengaku dekimasu ka
        english: Can I see the room that MacArthur used?
        responses:
          - target: 客室ですので、ご宿泊の方のみです。
            pronunciation: kyakushitsu desu node, goshukuhaku no kata nomi desu
            audioText: 客室ですので、ご宿泊のかたのみです。
            meaning: It’s a guest room, so only if you stay in it.
          - target: 写真でしたら展示がございます。
            pronunciation: shashin deshitara tenji ga gozaimasu
            meaning: We have photographs on display.
  yoshimuraya:
    name: Yoshimuraya
    localName: 吉村家
    scenario: ramen_counter
    position: [35.463, 139.6151]
    matchRadiusM: 80
    note: >-
      This is the origin of iekei ramen, with thick noodles in pork and soy broth. Buy your plastic token before joining the long queue.
      Diners are seated in batches and eat briskly.
    phrases:
      token:
        target: プラスチックの札はいつ見せればいいですか？
        pronunciation: purasuchikku no fuda wa itsu misereba ii desu ka
        audioText: プラスチックのフダはいつ見せればいいですか？
        english: When do I show my plastic token?
        responses:
          - target: 並んでいる間に確認します。
            pronunciation: narande iru aida ni kakunin shimasu
            audioText: 並んでいるあいだに確認します。
            meaning: We check it while you queue.
          - target: 座ったら台の上に置いてください。
            pronunciation: suwattara dai no ue ni oite kudasai
            meaning: Put it on the ledge when you sit.
      salty:
        target: 家系は初めてです。味は濃いですか？
        pronunciation: iekei wa hajimete desu. aji wa koi desu ka
        audioText: イエケイは初めてです。味は濃いですか？
        english: It’s my first iekei ramen. Is it salty?
        responses:
          - target: 醤油が強めです。薄めもできます。
            pronunciation: shōyu ga tsuyome desu. usume mo dekimasu
            meaning: It’s heavy on soy. We can make it lighter.
          - target: まずは普通で試してください。
            pronunciation: mazu wa futsū de tameshite kudasai
            meaning: Try it regular first.
      seaweed:
        target: のり増しとライスもお願いします。
        pronunciation: norimashi to raisu mo onegai shimasu
        audioText: のりましとライスもお願いします。
        english: Extra seaweed and rice too, please.
        responses:
          - target: のりをスープに浸して、ご飯を巻くとうまいですよ。
            pronunciation: nori o sūpu ni hitashite, gohan o maku to umai desu yo
            meaning: Soak the seaweed and wrap it round the rice.
          - target: 先に札を買ってください。
            pronunciation: saki ni fuda o katte kudasai
            audioText: 先にふだを買ってください。
            meaning: Buy the tokens first.
      smoked:
        target: チャーシューはいぶしてあるんですか？
        pronunciation: chāshū wa ibushite aru n desu ka
        english: Is the pork smoked?
        responses:
          - target: はい、店でつるして焼いています。
            pronunciation: hai, mise de tsurushite yaite imasu
            meaning: Yes, we hang and roast it here.
          - target: そうです。もも肉です。
            pronunciation: sō desu. momoniku desu
            meaning: Yes, it’s leg meat.
  kiyoken:
    name: Kiyōken Honten
    localName: 崎陽軒本店
    scenario: restaurant
    position: [35.4642, 139.623]
    matchRadiusM: 60
    note: >-
      Kiyōken’s pork and scallop dumplings have been Yokohama’s station food since 1928. At the takeaway counter, ask for “shiumai bentō”,
      which is meant to be eaten unheated. For hot dumplings, ask the way to the restaurants in the same building.
    phrases:
      bento:
        target: シウマイ弁当を一つください。
        pronunciation: shiumai bentō o hitotsu kudasai
        english: One shiumai lunch box, please.
        responses:
          - target: お茶もご一緒にいかがですか？
            pronunciation: ocha mo goissho ni ikaga desu ka
            meaning: Some tea with it?
          - target: 次の入荷は四時です。
            pronunciation: tsugi no nyūka wa yoji desu
            audioText: 次の入荷はヨジです。
            meaning: The next delivery is at four.
      cold:
        target: シウマイは温めずに食べるんですか？
        pronunciation: shiumai wa atatamezu ni taberu n desu ka
        english: Are the dumplings eaten cold?
        responses:
          - target: 冷めてもおいしいように作っています。
            pronunciation: samete mo oishii yō ni tsukutte imasu
            meaning: They’re made to taste good cold.
          - target: レストランでは蒸したてをお出しします。
            pronunciation: resutoran de wa mushitate o odashi shimasu
            meaning: In the restaurant they come freshly steamed.
      bottle:
        target: 顔の付いた醤油入れはどの箱に入っていますか？
        pronunciation: kao no tsuita shōyuire wa dono hako ni haitte imasu ka
        english: Which box has the little soy bottle with a face?
        responses:
          - target: ひょうちゃんですね。この赤い箱です。
            pronunciation: hyō-chan desu ne. kono akai hako desu
            meaning: Hyō-chan? It’s in this red box.
          - target: お弁当には入っておりません。
            pronunciation: obentō ni wa haitte orimasen
            meaning: It doesn’t come in the lunch box.
      apricot:
        target: 弁当のオレンジ色のものは何ですか？
        pronunciation: bentō no orenjiiro no mono wa nan desu ka
        audioText: 弁当のオレンジ色のものはなんですか？
        english: What’s the orange thing in the lunch box?
        responses:
          - target: あんずです。
            pronunciation: anzu desu
            meaning: An apricot.
          - target: 干しあんずです。最後に食べる方が多いですよ。
            pronunciation: hoshianzu desu. saigo ni taberu kata ga ōi desu yo
            audioText: 干しあんずです。最後に食べるかたが多いですよ。
            meaning: Dried apricot. Most people save it for last.
  yokohama-station:
    name: Yokohama Station
    localName: 横浜駅
    scenario: train_station
    position: [35.466, 139.6223]
    matchRadiusM: 250
    note: >-
      Six railway companies meet here, along one central passage between the east and west exits. Name your line when you ask, and say
      “higashi-guchi” for east or “nishi-guchi” for west. For bullet trains, you need Shin-Yokohama instead.
    phrases:
      minatomirai:
        target: 中華街へ行くみなとみらい線はどこですか？
        pronunciation: chūkagai e iku minatomiraisen wa doko desu ka
        english: Where is the Minatomirai line for Chinatown?
        responses:
          - target: 西口寄りの地下です。
            pronunciation: nishiguchi yori no chika desu
            meaning: Underground, towards the west exit.
          - target: 東急と同じ改札です。終点で降りてください。
            pronunciation: tōkyū to onaji kaisatsu desu. shūten de orite kudasai
            meaning: Same gates as Tōkyū. Get off at the last stop.
      shin-yokohama:
        target: 新横浜へは何線が早いですか？
        pronunciation: shin’yokohama e wa nanisen ga hayai desu ka
        audioText: 新横浜へはなにせんが早いですか？
        english: Which line is quickest to Shin-Yokohama?
        responses:
          - target: 地下鉄ブルーラインで十分ちょっとです。
            pronunciation: chikatetsu burū rain de juppun chotto desu
            audioText: 地下鉄ブルーラインでじゅっぷんちょっとです。
            meaning: The Blue Line metro, in just over ten minutes.
          - target: JRなら横浜線直通に乗ってください。
            pronunciation: jeiāru nara yokohamasen chokutsū ni notte kudasai
            meaning: On JR, take a through Yokohama line train.
      kamakura:
        target: 鎌倉へは横須賀線で合っていますか？
        pronunciation: kamakura e wa yokosukasen de atte imasu ka
        audioText: 鎌倉へはヨコスカセンで合っていますか？
        english: Is the Yokosuka line right for Kamakura?
        responses:
          - target: はい、九番線から二十五分です。
            pronunciation: hai, kyūbansen kara nijūgofun desu
            audioText: はい、九番線からにじゅうごふんです。
            meaning: Yes, twenty-five minutes from platform nine.
          - target: はい、逗子行きに乗ってください。
            pronunciation: hai, zushi yuki ni notte kudasai
            audioText: はい、ずしゆきに乗ってください。
            meaning: Yes, take one bound for Zushi.
      ycat:
        target: 空港バスのワイキャットは東口ですか？
        pronunciation: kūkō basu no waikyatto wa higashiguchi desu ka
        english: Is the YCAT airport coach terminal at the east exit?
        responses:
          - target: はい、地下街を抜けたスカイビルです。
            pronunciation: hai, chikagai o nuketa sukai biru desu
            meaning: Yes, in the Sky Building beyond the underground mall.
          - target: はい、羽田なら京急も便利ですよ。
            pronunciation: hai, haneda nara keikyū mo benri desu yo
            audioText: はい、ハネダならケイキュウも便利ですよ。
            meaning: Yes, though for Haneda the Keikyū train is handy too.
  uchiki-pan:
    name: Uchiki Pan
    localName: ウチキパン
    scenario: bakery
    position: [35.4409, 139.6506]
    matchRadiusM: 50
    note: >-
      This Motomachi bakery took over from an English baker in 1888 and helped to introduce the sandwich loaf to Japan. Take a tray and
      tongs for the buns, and ask for “Ingurando”, the loaf still raised with hops. Say “rokumai-giri” to have it cut in six slices.
    phrases:
      england:
        answerInput: time
        target: 「イングランド」は何時に焼き上がりますか？
        pronunciation: ingurando wa nanji ni yakiagarimasu ka
        audioText: 「イングランド」はなんじに焼き上がりますか？
        english: When does the England loaf come out?
        responses:
          - target: 十一時半頃です。
            pronunciation: jūichiji han goro desu
            meaning: At about half past eleven.
          - target: 今、棚に並んだところです。
            pronunciation: ima, tana ni naranda tokoro desu
            meaning: It’s just gone on the shelf.
      hops:
        target: ホップの種で作ると苦くなりますか？
        pronunciation: hoppu no tane de tsukuru to nigaku narimasu ka
        audioText: ホップのたねで作ると苦くなりますか？
        english: Does the hop leaven make it bitter?
        responses:
          - target: いいえ、香りがよくなります。
            pronunciation: iie, kaori ga yoku narimasu
            meaning: No, it gives it a good aroma.
          - target: 苦くないです。トーストが一番ですよ。
            pronunciation: nigaku nai desu. tōsuto ga ichiban desu yo
            meaning: Not at all. It’s best toasted.
      picnic:
        target: 山手の公園で食べるなら、どれがいいですか？
        pronunciation: yamate no kōen de taberu nara, dore ga ii desu ka
        audioText: やまての公園で食べるなら、どれがいいですか？
        english: What’s good for eating in the park up on the Bluff?
        responses:
          - target: カレードーナツが人気です。
            pronunciation: karē dōnatsu ga ninki desu
            audioText: カレードーナツがにんきです。
            meaning: The curry doughnut is popular.
          - target: アップルパイはいかがですか？
            pronunciation: appuru pai wa ikaga desu ka
            meaning: How about the apple pie?
      recipe:
        isSmallTalk: true
        target: 明治の頃と同じ作り方ですか？
        pronunciation: meiji no koro to onaji tsukurikata desu ka
        audioText: 明治の頃と同じ作りかたですか？
        english: Is it made the same way as in the 1880s?
        responses:
          - target: はい、時間をかけて発酵させています。
            pronunciation: hai, jikan o kakete hakkō sasete imasu
            meaning: Yes, with a long fermentation.
          - target: イギリス人に習った製法です。
            pronunciation: igirisujin ni naratta seihō desu
            meaning: It’s the method we learnt from an Englishman.
