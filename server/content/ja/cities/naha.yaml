name: Naha
localName: 那覇
countryCode: JP
position: [26.2124, 127.6792]
radiusKm: 14
venues:
  shuri-castle:
    name: Shuri Castle
    localName: 首里城
    kind: Castle
    scenario: museum
    position: [26.217, 127.7194]
    matchRadiusM: 280
    note: >-
      This was the palace of the Ryūkyū kings for 450 years. Its red main hall burned in 2019, so ask which parts are open. The small walled
      groves are “utaki”, where people still pray; do not enter them or photograph worshippers.
    phrases:
      main-hall:
        target: 正殿の中は今、見学できますか？
        pronunciation: seiden no naka wa ima, kengaku dekimasu ka
        audioText: せいでんの中は今、見学できますか？
        english: Can I go inside the main hall now?
        responses:
          - target: 時間指定の券が必要です。
            pronunciation: jikan shitei no ken ga hitsuyō desu
            meaning: You need a timed ticket.
          - target: 今日は外からのご見学になります。
            pronunciation: kyō wa soto kara no gokengaku ni narimasu
            meaning: It’s from the outside only today.
      shureimon:
        target: 二千円札の守礼門はどこですか？
        pronunciation: nisen en satsu no shureimon wa doko desu ka
        audioText: 二千円札のシュレイモンはどこですか？
        english: Where is the Shurei gate from the two-thousand-yen note?
        responses:
          - target: 公園の入口の赤い門です。
            pronunciation: kōen no iriguchi no akai mon desu
            meaning: It’s the red gate at the park entrance.
          - target: 坂を下りた所で、無料区域です。
            pronunciation: saka o orita tokoro de, muryō kuiki desu
            meaning: Down the slope, in the free area.
      stone-road:
        target: 金城町の石畳へはどう行けばいいですか？
        pronunciation: kinjōchō no ishidatami e wa dō ikeba ii desu ka
        audioText: きんじょうちょうの石畳へはどういけばいいですか？
        english: How do I get to the Kinjō stone-paved road?
        responses:
          - target: 南側の案内に沿って十分です。
            pronunciation: minamigawa no annai ni sotte juppun desu
            audioText: 南側の案内に沿ってじゅっぷんです。
            meaning: Follow the signs on the south side for ten minutes.
          - target: 急で滑りやすいので、お気をつけて。
            pronunciation: kyū de suberiyasui node, oki o tsukete
            meaning: Take care, it’s steep and slippery.
      step-free-route:
        target: 階段の少ないコースはありますか？
        pronunciation: kaidan no sukunai kōsu wa arimasu ka
        english: Is there a route with fewer steps?
        responses:
          - target: はい、こちらのスロープからどうぞ。
            pronunciation: hai, kochira no surōpu kara dōzo
            meaning: Yes, take this ramp.
          - target: 少し遠回りですが、地図でご案内します。
            pronunciation: sukoshi tōmawari desu ga, chizu de goannai shimasu
            meaning: It’s a little longer, but I’ll show you on the map.
      walls:
        isSmallTalk: true
        target: 石垣が曲線なのは琉球の特徴ですか？
        pronunciation: ishigaki ga kyokusen na no wa ryūkyū no tokuchō desu ka
        english: Are the curving walls typical of Ryūkyū?
        responses:
          - target: はい、本土のお城とは違います。
            pronunciation: hai, hondo no oshiro to wa chigaimasu
            meaning: Yes, they’re unlike mainland castles.
          - target: ええ、サンゴの石灰岩でできています。
            pronunciation: ē, sango no sekkaigan de dekite imasu
            meaning: Yes, and they’re made of coral limestone.
  makishi-market:
    name: Makishi Public Market
    localName: 第一牧志公設市場
    kind: Market
    scenario: market
    position: [26.2146, 127.6883]
    matchRadiusM: 70
    note: >-
      Choose fish on the ground floor and a diner upstairs will cook it for a fee. Agree the price of both before you go up.
    phrases:
      upstairs:
        target: この魚を二階で料理してもらえますか？
        pronunciation: kono sakana o nikai de ryōri shite moraemasu ka
        english: Can I have this fish cooked upstairs?
        responses:
          - target: できるよ。調理代は別ね。
            pronunciation: dekiru yo. chōridai wa betsu ne
            meaning: Sure. The cooking is extra.
          - target: 半分は刺身、半分はバター焼きがいいさ。
            pronunciation: hanbun wa sashimi, hanbun wa batāyaki ga ii sa
            meaning: Have half raw and half fried in butter.
      blue-fish:
        target: この青い魚は何ですか？
        pronunciation: kono aoi sakana wa nan desu ka
        audioText: この青い魚はなんですか？
        english: What’s this blue fish?
        responses:
          - target: イラブチャーです。
            pronunciation: irabuchā desu
            meaning: Parrotfish.
          - target: ブダイの仲間。酢みそで食べるよ。
            pronunciation: budai no nakama. sumiso de taberu yo
            meaning: A parrotfish. We eat it with vinegar miso.
      sea-grapes:
        target: 海ぶどうは冷蔵庫に入れたほうがいいですか？
        pronunciation: umibudō wa reizōko ni ireta hō ga ii desu ka
        english: Should I keep sea grapes in the fridge?
        responses:
          - target: だめよ、しぼむから常温でね。
            pronunciation: dame yo, shibomu kara jōon de ne
            meaning: No, they shrivel. Keep them out.
          - target: 入れないで。たれも食べる直前につけてね。
            pronunciation: irenaide. tare mo taberu chokuzen ni tsukete ne
            meaning: Don’t. And only dip them just before eating.
      pig-face:
        isSmallTalk: true
        target: 豚の顔はどうやって食べるんですか？
        pronunciation: buta no kao wa dō yatte taberu n desu ka
        english: How do you eat a pig’s face?
        responses:
          - target: 細く切って、炒めたりあえたりします。
            pronunciation: hosoku kitte, itametari aetari shimasu
            meaning: Sliced thin, in stir-fries or salads.
          - target: こりこりしてるよ。味見する？
            pronunciation: korikori shiteru yo. ajimi suru
            meaning: It’s crunchy. Want a taste?
  kokusai-dori:
    name: Kokusai-dōri
    localName: 国際通り
    kind: Shopping Street
    scenario: shopping
    position: [26.2153, 127.6855]
    matchRadiusM: 450
    note: >-
      Naha’s main street is a mile of souvenir shops and restaurants with live island music. “Mensōre” from a doorway means welcome, and
      does not oblige you to go in. Buy “beni-imo” tarts rather than raw sweet potatoes, which may not be taken to the mainland.
    phrases:
      tarts:
        target: 紅いもタルトは本土へ持って行けますか？
        pronunciation: beniimo taruto wa hondo e motte ikemasu ka
        audioText: べにいもタルトは本土へ持って行けますか？
        english: Can I take purple sweet potato tarts to the mainland?
        responses:
          - target: 加工品なので大丈夫です。
            pronunciation: kakōhin na node daijōbu desu
            meaning: Yes, as they’re processed.
          - target: はい、だめなのは生の芋だけです。
            pronunciation: hai, dame na no wa nama no imo dake desu
            audioText: はい、だめなのはなまの芋だけです。
            meaning: Yes, it’s only raw potatoes that are banned.
      shirt:
        target: かりゆしウェアを試着できますか？
        pronunciation: kariyushi wea o shichaku dekimasu ka
        english: Can I try on an Okinawan shirt?
        responses:
          - target: どうぞ。沖縄では正装ですよ。
            pronunciation: dōzo. okinawa de wa seisō desu yo
            meaning: Go ahead. It counts as formal wear here.
          - target: 一つ大きめがおすすめです。
            pronunciation: hitotsu ōkime ga osusume desu
            meaning: I’d go one size up.
      music:
        target: 三線のライブが聴ける店はどこですか？
        pronunciation: sanshin no raibu ga kikeru mise wa doko desu ka
        audioText: さんしんのライブが聴ける店はどこですか？
        english: Where can I hear live sanshin music?
        responses:
          - target: このビルの二階で、七時からです。
            pronunciation: kono biru no nikai de, shichiji kara desu
            audioText: このビルの二階で、しちじからです。
            meaning: Upstairs in this building, from seven.
          - target: 通りにたくさんありますよ。最後はみんなで踊ります。
            pronunciation: tōri ni takusan arimasu yo. saigo wa minna de odorimasu
            meaning: Lots of places along here. Everyone dances at the end.
      habu:
        isSmallTalk: true
        target: この瓶の中は本物のハブですか？
        pronunciation: kono bin no naka wa honmono no habu desu ka
        english: Is that a real viper in the bottle?
        responses:
          - target: 本物です。泡盛に漬けてあります。
            pronunciation: honmono desu. awamori ni tsukete arimasu
            audioText: 本物です。アワモリに漬けてあります。
            meaning: It is, steeped in awamori.
          - target: はい。国によっては持ち込めませんよ。
            pronunciation: hai. kuni ni yotte wa mochikomemasen yo
            meaning: Yes. Some countries won’t let it in.
  naha-airport:
    name: Naha Airport
    localName: 那覇空港
    scenario: airport
    position: [26.2062, 127.6506]
    matchRadiusM: 1500
    note: >-
      The monorail runs from the terminal to central Naha and Shuri. Ask for it as “Yui Rēru”. For a hire car, show your booking to the
      firm’s staff at the shuttle stop, and allow plenty of time to return it, as the depots are off site.
    phrases:
      yui-rail:
        target: ゆいレールで国際通りへはどの駅ですか？
        pronunciation: yui rēru de kokusai dōri e wa dono eki desu ka
        english: Which monorail stop is for Kokusai-dōri?
        responses:
          - target: 県庁前か牧志です。
            pronunciation: kenchō mae ka makishi desu
            audioText: けんちょうまえかまきしです。
            meaning: Kenchō-mae or Makishi.
          - target: 県庁前まで十五分ほどです。
            pronunciation: kenchō mae made jūgofun hodo desu
            audioText: けんちょうまえまでじゅうごふんほどです。
            meaning: It’s about fifteen minutes to Kenchō-mae.
      aquarium:
        target: 美ら海水族館へ行くバスはありますか？
        pronunciation: churaumi suizokukan e iku basu wa arimasu ka
        audioText: ちゅらうみ水族館へ行くバスはありますか？
        english: Is there a bus to the Churaumi Aquarium?
        responses:
          - target: 一階から出て、二時間半ほどです。
            pronunciation: ikkai kara dete, nijikan han hodo desu
            meaning: From the ground floor. It takes about two and a half hours.
          - target: 今からだと閉館に間に合いません。
            pronunciation: ima kara da to heikan ni ma ni aimasen
            meaning: You wouldn’t get there before it closes.
      ishigaki:
        target: 石垣島への乗り継ぎはこの建物ですか？
        pronunciation: ishigakijima e no noritsugi wa kono tatemono desu ka
        audioText: イシガキジマへの乗り継ぎはこの建物ですか？
        english: Is the connection to Ishigaki in this building?
        responses:
          - target: はい、国内線の二階です。
            pronunciation: hai, kokunaisen no nikai desu
            meaning: Yes, on level two of the domestic side.
          - target: はい、荷物を預け直してください。
            pronunciation: hai, nimotsu o azukenaoshite kudasai
            meaning: Yes, but check your bags in again.
      coral:
        target: 浜で拾ったサンゴは持ち帰れますか？
        pronunciation: hama de hirotta sango wa mochikaeremasu ka
        english: Can I take home coral that I picked up on the beach?
        responses:
          - target: いいえ、県の規則で禁止されています。
            pronunciation: iie, ken no kisoku de kinshi sarete imasu
            meaning: No, prefectural rules forbid it.
          - target: かけらでも持ち帰らないでください。
            pronunciation: kakera de mo mochikaeranaide kudasai
            meaning: Please don’t take even fragments.
  tomari-port:
    name: Tomari Port
    localName: 泊港 とまりん
    kind: Ferry Terminal
    scenario: boat_cable_car
    position: [26.224, 127.6836]
    matchRadiusM: 300
    note: >-
      Boats for the Kerama islands leave from here. The fast boats use the north quay, about ten minutes’ walk from the terminal building.
      Book ahead in summer.
    phrases:
      north-quay:
        target: 渡嘉敷行きの高速船は北岸ですか？
        pronunciation: tokashiki yuki no kōsokusen wa hokugan desu ka
        audioText: とかしきゆきの高速船はホクガンですか？
        english: Does the Tokashiki fast boat go from the north quay?
        responses:
          - target: はい、港を回って十分です。
            pronunciation: hai, minato o mawatte juppun desu
            audioText: はい、港を回ってじゅっぷんです。
            meaning: Yes, ten minutes round the harbour.
          - target: はい、フェリーならすぐ目の前です。
            pronunciation: hai, ferī nara sugu me no mae desu
            meaning: Yes. The slow ferry is right outside.
      zamami:
        target: 座間味へ日帰りできますか？
        pronunciation: zamami e higaeri dekimasu ka
        audioText: ザマミへ日帰りできますか？
        english: Can I do Zamami as a day trip?
        responses:
          - target: 朝の高速船なら、五時間ほど遊べます。
            pronunciation: asa no kōsokusen nara, gojikan hodo asobemasu
            meaning: On the morning fast boat you get about five hours.
          - target: 帰りの便が満席です。
            pronunciation: kaeri no bin ga manseki desu
            meaning: The return sailing is full.
      sailing:
        answerInput: time
        target: 明日、船が出るかはいつ分かりますか？
        pronunciation: ashita, fune ga deru ka wa itsu wakarimasu ka
        english: When will you know if tomorrow’s boat is sailing?
        responses:
          - target: 当日の朝八時に決まります。
            pronunciation: tōjitsu no asa hachiji ni kimarimasu
            meaning: It’s decided at eight that morning.
          - target: 台風が近いので、欠航の見込みです。
            pronunciation: taifū ga chikai node, kekkō no mikomi desu
            meaning: With the typhoon near, we expect to cancel.
      whales:
        target: 船からクジラは見えますか？
        pronunciation: fune kara kujira wa miemasu ka
        english: Can you see whales from the boat?
        responses:
          - target: 冬なら見えることがあります。
            pronunciation: fuyu nara mieru koto ga arimasu
            meaning: Sometimes in winter.
          - target: 確実に見たいならツアーがいいですよ。
            pronunciation: kakujitsu ni mitai nara tsuā ga ii desu yo
            meaning: A tour gives you a better chance.
  naminoue-shrine:
    name: Naminoue Shrine
    localName: 波上宮
    kind: Shrine
    scenario: shrine_temple
    position: [26.2207, 127.6712]
    matchRadiusM: 90
    note: >-
      Okinawa’s chief shrine sits on a cliff above the city beach, where people once prayed towards a paradise over the sea. Cover up
      swimwear before you enter.
    phrases:
      cliff:
        target: 崖の上の社殿はどこから見えますか？
        pronunciation: gake no ue no shaden wa doko kara miemasu ka
        english: Where can I see the shrine on its cliff?
        responses:
          - target: 下のビーチからです。
            pronunciation: shita no bīchi kara desu
            meaning: From the beach below.
          - target: 海の上の橋からがきれいですよ。
            pronunciation: umi no ue no hashi kara ga kirei desu yo
            meaning: It’s lovely from the bridge over the water.
      bingata:
        target: 紅型のお守りはありますか？
        pronunciation: bingata no omamori wa arimasu ka
        audioText: びんがたのお守りはありますか？
        english: Do you have charms in Okinawan bingata fabric?
        responses:
          - target: こちらです。色をお選びください。
            pronunciation: kochira desu. iro o oerabi kudasai
            meaning: Here. Choose a colour.
          - target: 同じ柄の御朱印帳もございます。
            pronunciation: onaji gara no goshuinchō mo gozaimasu
            audioText: 同じがらのゴシュインチョウもございます。
            meaning: There’s a seal book in the same pattern.
      shisa:
        isSmallTalk: true
        target: こま犬ではなくシーサーなんですか？
        pronunciation: komainu de wa naku shīsā nan desu ka
        english: Are the guardians shīsā rather than lion-dogs?
        responses:
          - target: はい、沖縄の焼き物です。
            pronunciation: hai, okinawa no yakimono desu
            meaning: Yes, in Okinawan pottery.
          - target: ええ、屋根も沖縄の赤瓦です。
            pronunciation: ē, yane mo okinawa no akagawara desu
            audioText: ええ、屋根も沖縄のあかがわらです。
            meaning: Yes, and the roof has Okinawan red tiles.
      nirai:
        isSmallTalk: true
        target: ニライカナイとは何ですか？
        pronunciation: nirai kanai to wa nan desu ka
        audioText: ニライカナイとはなんですか？
        english: What is Nirai Kanai?
        responses:
          - target: 海のかなたの神々の国です。
            pronunciation: umi no kanata no kamigami no kuni desu
            audioText: 海のかなたのカミガミのくにです。
            meaning: The land of the gods beyond the sea.
          - target: 幸せを運んでくるとされる理想郷です。
            pronunciation: shiawase o hakonde kuru to sareru risōkyō desu
            meaning: A paradise from which blessings are said to come.
  shikinaen:
    name: Shikina-en
    localName: 識名園
    kind: Garden
    scenario: outdoor_sight
    position: [26.2043, 127.7153]
    matchRadiusM: 180
    note: >-
      The Ryūkyū kings entertained Chinese envoys in this garden, which blends Japanese and Chinese styles. Take your shoes off for the
      “udun”, the wooden palace. Stay on the limestone paths, which are slippery when wet, as habu snakes can hide in the undergrowth.
    phrases:
      palace:
        target: 赤瓦の御殿に上がれますか？
        pronunciation: akagawara no udun ni agaremasu ka
        audioText: あかがわらのウドゥンに上がれますか？
        english: Can I go into the red-tiled villa?
        responses:
          - target: 靴を脱いでお上がりください。
            pronunciation: kutsu o nuide oagari kudasai
            meaning: Take off your shoes and step up.
          - target: はい、縁側から池がよく見えますよ。
            pronunciation: hai, engawa kara ike ga yoku miemasu yo
            meaning: Yes, there’s a fine view of the pond from the veranda.
      snakes:
        target: 園内にハブは出ますか？
        pronunciation: ennai ni habu wa demasu ka
        english: Are there vipers in the garden?
        responses:
          - target: 草むらには入らないでください。
            pronunciation: kusamura ni wa hairanaide kudasai
            meaning: Keep out of the undergrowth.
          - target: 順路を歩けば、まず会いません。
            pronunciation: junro o arukeba, mazu aimasen
            meaning: You’re unlikely to meet one on the paths.
      hexagon:
        isSmallTalk: true
        target: 池の六角堂は中国風ですか？
        pronunciation: ike no rokkakudō wa chūgokufū desu ka
        english: Is the hexagonal pavilion Chinese in style?
        responses:
          - target: はい、中国の使者をもてなした庭ですから。
            pronunciation: hai, chūgoku no shisha o motenashita niwa desu kara
            meaning: Yes, as the garden was for Chinese envoys.
          - target: ええ、石橋もそうですよ。
            pronunciation: ē, ishibashi mo sō desu yo
            meaning: Yes, and so are the stone bridges.
      no-sea:
        isSmallTalk: true
        target: 展望台から海が見えないのはわざとですか？
        pronunciation: tenbōdai kara umi ga mienai no wa wazato desu ka
        english: Is it deliberate that the lookout has no sea view?
        responses:
          - target: 国を広く見せるためだったそうです。
            pronunciation: kuni o hiroku miseru tame datta sō desu
            meaning: They say it was to make the kingdom look large.
          - target: はい、沖縄では珍しい景色です。
            pronunciation: hai, okinawa de wa mezurashii keshiki desu
            meaning: Yes, it’s a rare view in Okinawa.
  tsuboya:
    name: Tsuboya Pottery Street
    localName: 壺屋やちむん通り
    kind: Craft Street
    scenario: shopping
    position: [26.2128, 127.6918]
    matchRadiusM: 200
    note: >-
      Potters have worked in this quarter since 1682; yachimun is Okinawan for pottery. Take off your rucksack in the small shops.
    phrases:
      dishwasher:
        target: このやちむんは食洗機で洗えますか？
        pronunciation: kono yachimun wa shokusenki de araemasu ka
        audioText: このヤチムンはしょくせんきで洗えますか？
        english: Can this pottery go in a dishwasher?
        responses:
          - target: 手洗いをおすすめします。
            pronunciation: tearai o osusume shimasu
            meaning: We recommend washing by hand.
          - target: 欠けやすいので、避けてください。
            pronunciation: kakeyasui node, sakete kudasai
            meaning: Better not, as it chips easily.
      shisa:
        target: シーサーは二体で一組ですか？
        pronunciation: shīsā wa nitai de hitokumi desu ka
        audioText: シーサーは二体でひとくみですか？
        english: Do the guardian lions come as a pair?
        responses:
          - target: はい、口を開けたほうを右に置きます。
            pronunciation: hai, kuchi o aketa hō o migi ni okimasu
            meaning: Yes. The open-mouthed one goes on the right.
          - target: 一体だけのものもありますよ。
            pronunciation: ittai dake no mono mo arimasu yo
            meaning: There are single ones too.
      flask:
        isSmallTalk: true
        target: この三日月形の器は何ですか？
        pronunciation: kono mikazukigata no utsuwa wa nan desu ka
        audioText: この三日月形の器はなんですか？
        english: What’s this crescent-shaped vessel?
        responses:
          - target: 抱瓶という、泡盛の水筒です。
            pronunciation: dachibin to iu, awamori no suitō desu
            audioText: だちびんという、アワモリの水筒です。
            meaning: A dachibin, a flask for awamori.
          - target: 腰に下げる酒入れです。花瓶にもなりますよ。
            pronunciation: koshi ni sageru sakeire desu. kabin ni mo narimasu yo
            meaning: A hip flask. It makes a good vase too.
      kiln:
        isSmallTalk: true
        target: 昔の登り窯は残っていますか？
        pronunciation: mukashi no noborigama wa nokotte imasu ka
        audioText: 昔ののぼりがまは残っていますか？
        english: Does an old climbing kiln survive?
        responses:
          - target: 博物館の近くの坂の上にあります。
            pronunciation: hakubutsukan no chikaku no saka no ue ni arimasu
            meaning: Up the slope near the museum.
          - target: はい、今は火を入れていません。
            pronunciation: hai, ima wa hi o irete imasen
            meaning: Yes, though it’s no longer fired.
  urizun:
    name: Urizun
    localName: うりずん
    scenario: izakaya
    position: [26.2172, 127.6966]
    matchRadiusM: 60
    note: >-
      Opened in 1972 in the Sakaemachi quarter, this wooden tavern champions awamori from every Okinawan distillery. Book if you can, and
      ask for “kūsu”, aged awamori, with water and ice. Order “duruten”, the house taro fritters, for the table to share.
    phrases:
      aged:
        target: 泡盛の古酒を一合ください。
        pronunciation: awamori no kūsu o ichigō kudasai
        audioText: アワモリのクースをいちごうください。
        english: A small flask of aged awamori, please.
        responses:
          - target: まずはそのまま、少しずつどうぞ。
            pronunciation: mazu wa sono mama, sukoshi zutsu dōzo
            meaning: Try it neat first, in small sips.
          - target: お水と氷もお持ちしますね。
            pronunciation: omizu to kōri mo omochi shimasu ne
            meaning: I’ll bring water and ice too.
      duruten:
        target: ドゥル天とはどんな料理ですか？
        pronunciation: duruten to wa donna ryōri desu ka
        english: What kind of dish is duru-ten?
        responses:
          - target: 田芋を練って揚げたものです。
            pronunciation: taimo o nette ageta mono desu
            audioText: たいもを練って揚げたものです。
            meaning: Mashed taro, deep-fried.
          - target: うちで生まれた料理で、豚肉も入ります。
            pronunciation: uchi de umareta ryōri de, butaniku mo hairimasu
            audioText: うちでうまれた料理で、豚肉も入ります。
            meaning: It was invented here, and has pork in it.
      tofuyo:
        target: 豆腐ようはどうやって食べるんですか？
        pronunciation: tōfuyō wa dō yatte taberu n desu ka
        english: How do I eat the fermented tofu?
        responses:
          - target: ようじで少しずつ削ってください。
            pronunciation: yōji de sukoshi zutsu kezutte kudasai
            meaning: Shave off a little at a time with the pick.
          - target: 一口で食べないでね。とても濃いですから。
            pronunciation: hitokuchi de tabenaide ne. totemo koi desu kara
            meaning: Not in one bite. It’s very strong.
      jimami:
        dietaryRestriction: peanuts
        target: 落花生アレルギーです。この豆腐はジーマーミ豆腐ですか？
        pronunciation: rakkasei arerugī desu. kono tōfu wa jīmāmi dōfu desu ka
        audioText: 落花生アレルギーです。この豆腐はジーマーミどうふですか？
        english: I have a peanut allergy. Is this tofu the kind made from peanuts?
        responses:
          - target: 大豆の島豆腐で、落花生は使っていません。
            pronunciation: daizu no shimadōfu de, rakkasei wa tsukatte imasen
            audioText: 大豆のしまどうふで、落花生は使っていません。
            meaning: It’s soya tofu, with no peanuts.
            suitability: unknown
          - target: 落花生の豆腐です。食べないでください。
            pronunciation: rakkasei no tōfu desu. tabenaide kudasai
            meaning: It’s made of peanuts. Don’t eat it.
            suitability: unsuitable
          - target: 落花生が入っているか、厨房に聞かないと分かりません。
            pronunciation: rakkasei ga haitte iru ka, chūbō ni kikanai to wakarimasen
            meaning: I don’t know if it has peanuts without asking the kitchen.
            suitability: unknown
  jacks-steak-house:
    name: Jack’s Steak House
    localName: ジャッキーステーキハウス
    scenario: restaurant
    position: [26.2129, 127.6725]
    matchRadiusM: 70
    note: >-
      This diner of 1953 is a survivor of the American occupation. A traffic light over the door shows whether there are seats; on red,
      check in and wait to be called. Order by size, and try the “No. 1” sauce on the table.
    phrases:
      light:
        target: 入口の赤信号は満席という意味ですか？
        pronunciation: iriguchi no akashingō wa manseki to iu imi desu ka
        english: Does the red light at the door mean you’re full?
        responses:
          - target: はい、名前を書いて待ってください。
            pronunciation: hai, namae o kaite matte kudasai
            meaning: Yes, put your name down and wait.
          - target: そうです。四十分くらいです。
            pronunciation: sō desu. yonjuppun kurai desu
            audioText: そうです。よんじゅっぷんくらいです。
            meaning: It does. It’s about forty minutes.
      tenderloin:
        target: テンダーロインのLをお願いします。
        pronunciation: tendāroin no eru o onegai shimasu
        english: The large tenderloin, please.
        responses:
          - target: 焼き方はどうしますか？
            pronunciation: yakikata wa dō shimasu ka
            audioText: 焼きかたはどうしますか？
            meaning: How would you like it cooked?
          - target: パンとライス、どちらにしますか？
            pronunciation: pan to raisu, dochira ni shimasu ka
            meaning: Bread or rice?
      sauce:
        target: このナンバーワンソースはどんな味ですか？
        pronunciation: kono nanbā wan sōsu wa donna aji desu ka
        english: What does this No. 1 sauce taste like?
        responses:
          - target: 酸味が強めです。
            pronunciation: sanmi ga tsuyome desu
            meaning: It’s quite sharp.
          - target: 沖縄の定番です。少しずつ試してください。
            pronunciation: okinawa no teiban desu. sukoshi zutsu tameshite kudasai
            meaning: It’s the Okinawan classic. Try a little.
      a-sign:
        isSmallTalk: true
        target: 壁の「Aサイン」は何ですか？
        pronunciation: kabe no ē sain wa nan desu ka
        audioText: 壁の「Aサイン」はなんですか？
        english: What’s the A sign on the wall?
        responses:
          - target: 米軍の営業許可証です。
            pronunciation: beigun no eigyō kyokashō desu
            meaning: A US military licence to serve troops.
          - target: 本土復帰の前のものですよ。
            pronunciation: hondo fukki no mae no mono desu yo
            meaning: It’s from before Okinawa returned to Japan.
  navy-headquarters:
    name: Former Japanese Navy Underground Headquarters
    localName: 旧海軍司令部壕
    kind: Memorial
    scenario: museum
    position: [26.1862, 127.6765]
    matchRadiusM: 120
    note: >-
      Thousands of men died in and around these hand-dug tunnels in June 1945. You descend by about a hundred steps. Treat the place as a
      war grave.
    phrases:
      steps:
        target: 階段を使わずに壕へ入れますか？
        pronunciation: kaidan o tsukawazu ni gō e hairemasu ka
        audioText: 階段を使わずにゴウへハイれますか？
        english: Can I enter the tunnels without the stairs?
        responses:
          - target: 出口側からご案内します。
            pronunciation: deguchigawa kara goannai shimasu
            meaning: We can take you in by the exit.
          - target: はい、係が参りますのでお待ちください。
            pronunciation: hai, kakari ga mairimasu node omachi kudasai
            meaning: Yes, please wait for an attendant.
      telegram:
        target: 大田司令官の電報は英語で読めますか？
        pronunciation: ōta shireikan no denpō wa eigo de yomemasu ka
        audioText: おおた司令官の電報は英語で読めますか？
        english: Can I read Admiral Ōta’s telegram in English?
        responses:
          - target: 資料館に訳がございます。
            pronunciation: shiryōkan ni yaku ga gozaimasu
            audioText: 資料館にやくがございます。
            meaning: There’s a translation in the exhibition room.
          - target: はい、県民の苦しみを伝えた電文です。
            pronunciation: hai, kenmin no kurushimi o tsutaeta denbun desu
            meaning: Yes. It reported the suffering of the islanders.
      himeyuri:
        target: ひめゆりの塔へはここからどう行きますか？
        pronunciation: himeyuri no tō e wa koko kara dō ikimasu ka
        english: How do I get to the Himeyuri memorial from here?
        responses:
          - target: 車で三十分ほどです。
            pronunciation: kuruma de sanjuppun hodo desu
            audioText: 車でさんじゅっぷんほどです。
            meaning: It’s about thirty minutes by car.
          - target: バスなら糸満で乗り換えです。
            pronunciation: basu nara itoman de norikae desu
            audioText: バスならいとまんで乗り換えです。
            meaning: By bus, you change at Itoman.
      marks:
        isSmallTalk: true
        target: この壁の傷は何の跡ですか？
        pronunciation: kono kabe no kizu wa nan no ato desu ka
        audioText: この壁の傷はなんの跡ですか？
        english: What made the marks on this wall?
        responses:
          - target: 自決に使われた手榴弾の破片です。
            pronunciation: jiketsu ni tsukawareta shuryūdan no hahen desu
            audioText: 自決に使われたしゅりゅうだんの破片です。
            meaning: Fragments of the grenades with which officers killed themselves.
          - target: つるはしで掘った跡です。
            pronunciation: tsuruhashi de hotta ato desu
            meaning: The pickaxes that dug it.
