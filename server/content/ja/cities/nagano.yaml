name: Nagano
localName: 長野
countryCode: JP
position: [36.6486, 138.1948]
radiusKm: 42
venues:
  zenko-ji:
    name: Zenkō-ji
    localName: 善光寺
    kind: Temple
    scenario: shrine_temple
    position: [36.6616, 138.1877]
    matchRadiusM: 250
    note: >-
      This temple has welcomed pilgrims of every sect for some 1,400 years. Ask for “oasaji”, the sunrise service that anyone may attend. If
      the head priest passes on the approach, kneel with the others to be touched on the head with the beads.
    phrases:
      dawn:
        answerInput: time
        target: 明日のお朝事は何時からですか？
        pronunciation: ashita no oasaji wa nanji kara desu ka
        audioText: 明日のオアサジはなんじからですか？
        english: What time is tomorrow’s morning service?
        responses:
          - target: 六時です。日の出に合わせて変わります。
            pronunciation: rokuji desu. hinode ni awasete kawarimasu
            meaning: At six. It moves with the sunrise.
          - target: 冬は七時頃です。
            pronunciation: fuyu wa shichiji goro desu
            audioText: 冬はしちじごろです。
            meaning: At about seven in winter.
      key:
        target: お戒壇めぐりの錠前はどちら側ですか？
        pronunciation: okaidan meguri no jōmae wa dochiragawa desu ka
        audioText: おかいだんめぐりの錠前はどちら側ですか？
        english: Which side is the key to paradise in the dark passage?
        responses:
          - target: 右手で、腰の高さの壁をたどってください。
            pronunciation: migite de, koshi no takasa no kabe o tadotte kudasai
            meaning: Trace the wall at waist height with your right hand.
          - target: 右です。明かりはつけないでください。
            pronunciation: migi desu. akari wa tsukenaide kudasai
            meaning: On the right. Please use no lights.
      beads:
        target: お数珠頂戴はどこで待てばいいですか？
        pronunciation: ojuzu chōdai wa doko de mateba ii desu ka
        audioText: おじゅずちょうだいはどこで待てばいいですか？
        english: Where do I wait for the blessing with prayer beads?
        responses:
          - target: 参道にひざまずいてお待ちください。
            pronunciation: sandō ni hizamazuite omachi kudasai
            meaning: Kneel along the approach.
          - target: この列です。帽子を取って頭を下げてください。
            pronunciation: kono retsu desu. bōshi o totte atama o sagete kudasai
            meaning: In this line. Take off your hat and bow your head.
      binzuru:
        target: びんずる様はどこをなでればいいですか？
        pronunciation: binzuru-sama wa doko o nadereba ii desu ka
        english: Where do I rub the statue of Binzuru?
        responses:
          - target: ご自分の悪い所と同じ所です。
            pronunciation: gojibun no warui tokoro to onaji tokoro desu
            meaning: In the same place as your own ailment.
          - target: 膝が痛ければ、お膝をどうぞ。
            pronunciation: hiza ga itakereba, ohiza o dōzo
            meaning: If your knee hurts, rub his knee.
  nagano-station:
    name: Nagano Station
    localName: 長野駅
    scenario: train_station
    position: [36.6431, 138.1887]
    matchRadiusM: 200
    note: >-
      Buses to Zenkō-ji and Togakushi use the Zenkō-ji side, and those for the ski resorts and snow monkeys use the east exit. The Nagaden
      line is underground and is not JR.
    phrases:
      monkey-pass:
        target: スノーモンキーのパスはどこで買えますか？
        pronunciation: sunō monkī no pasu wa doko de kaemasu ka
        english: Where can I buy the Snow Monkey pass?
        responses:
          - target: 地下の長野電鉄の窓口です。
            pronunciation: chika no nagano dentetsu no madoguchi desu
            meaning: At the Nagaden office underground.
          - target: あちらです。入苑料も込みですよ。
            pronunciation: achira desu. nyūenryō mo komi desu yo
            audioText: あちらです。にゅうえんりょうも込みですよ。
            meaning: Over there. It includes park entry.
      hakuba:
        target: 白馬行きのバスは東口ですか？
        pronunciation: hakuba yuki no basu wa higashiguchi desu ka
        audioText: ハクバゆきのバスは東口ですか？
        english: Does the Hakuba bus go from the east exit?
        responses:
          - target: はい、階段を下りた所です。
            pronunciation: hai, kaidan o orita tokoro desu
            meaning: Yes, at the bottom of the steps.
          - target: はい、スキーはトランクに入れてください。
            pronunciation: hai, sukī wa toranku ni irete kudasai
            meaning: Yes. Skis go in the hold.
      nozawa:
        target: 野沢温泉へは飯山で降りますか？
        pronunciation: nozawa onsen e wa iiyama de orimasu ka
        audioText: 野沢温泉へはイイヤマで降りますか？
        english: Do I get off at Iiyama for Nozawa Onsen?
        responses:
          - target: はい、そこからバスで二十五分です。
            pronunciation: hai, soko kara basu de nijūgofun desu
            audioText: はい、そこからバスでにじゅうごふんです。
            meaning: Yes, then it’s twenty-five minutes by bus.
          - target: はい、「かがやき」は止まらないのでご注意を。
            pronunciation: hai, kagayaki wa tomaranai node gochūi o
            meaning: Yes, but note that the Kagayaki doesn’t stop there.
      matsumoto:
        target: 松本へは特急「しなの」が早いですか？
        pronunciation: matsumoto e wa tokkyū shinano ga hayai desu ka
        english: Is the Shinano express quickest to Matsumoto?
        responses:
          - target: はい、五十分ほどです。
            pronunciation: hai, gojuppun hodo desu
            audioText: はい、ごじゅっぷんほどです。
            meaning: Yes, about fifty minutes.
          - target: はい、途中の景色は左側がきれいです。
            pronunciation: hai, tochū no keshiki wa hidarigawa ga kirei desu
            meaning: Yes, and the view is best on the left.
  jigokudani:
    name: Jigokudani Monkey Park
    localName: 地獄谷野猿公苑
    englishName: Snow Monkey Park
    kind: Wildlife Park
    scenario: attraction
    position: [36.7327, 138.4627]
    matchRadiusM: 350
    note: >-
      Wild macaques soak in a hot pool here, mostly in cold weather. The walk in takes about half an hour and is icy in winter. Do not
      touch, feed or stare at them.
    phrases:
      today:
        target: 今日は猿が温泉に入っていますか？
        pronunciation: kyō wa saru ga onsen ni haitte imasu ka
        english: Are the monkeys in the hot spring today?
        responses:
          - target: はい、寒いのでたくさん入っています。
            pronunciation: hai, samui node takusan haitte imasu
            meaning: Yes, lots of them, as it’s cold.
          - target: まだ山から下りてきていません。
            pronunciation: mada yama kara orite kite imasen
            meaning: They haven’t come down from the hills yet.
      crampons:
        target: この靴で雪の山道を歩けますか？
        pronunciation: kono kutsu de yuki no yamamichi o arukemasu ka
        audioText: この靴で雪のやまみちを歩けますか？
        english: Can I manage the snowy trail in these shoes?
        responses:
          - target: 滑り止めを付けたほうがいいです。
            pronunciation: suberidome o tsuketa hō ga ii desu
            meaning: You’d better put on ice grips.
          - target: 入口の売店で長靴を借りられます。
            pronunciation: iriguchi no baiten de nagagutsu o kariraremasu
            meaning: You can hire boots at the trailhead shop.
      distance:
        target: 猿にはどのくらい近づいていいですか？
        pronunciation: saru ni wa dono kurai chikazuite ii desu ka
        english: How close may I get to the monkeys?
        responses:
          - target: 一、二メートルは離れてください。
            pronunciation: ichi, ni mētoru wa hanarete kudasai
            meaning: Stay at least a metre or two away.
          - target: 近づかず、目を見つめないでください。
            pronunciation: chikazukazu, me o mitsumenaide kudasai
            meaning: Keep back, and don’t stare into their eyes.
      food:
        target: かばんに食べ物が入っていても大丈夫ですか？
        pronunciation: kaban ni tabemono ga haitte ite mo daijōbu desu ka
        english: Is it all right to have food in my bag?
        responses:
          - target: 絶対に出さないでください。
            pronunciation: zettai ni dasanaide kudasai
            meaning: Just never take it out.
          - target: ビニール袋は狙われるので、ロッカーへどうぞ。
            pronunciation: binīrubukuro wa nerawareru node, rokkā e dōzo
            meaning: They go for plastic bags, so use a locker.
  happo-one:
    name: Hakuba Happō-one
    localName: 白馬八方尾根スキー場
    scenario: ski_resort
    position: [36.702, 137.837]
    matchRadiusM: 1500
    note: >-
      Hakuba’s biggest ski area staged the 1998 Olympic downhill. Ask for a piste map and note your base area, as there are several far
      apart. Beyond the top lift is serious mountain terrain, so never duck the ropes.
    phrases:
      sakka:
        target: 初心者は咲花ゲレンデがいいですか？
        pronunciation: shoshinsha wa sakka gerende ga ii desu ka
        audioText: 初心者はサッカゲレンデがいいですか？
        english: Is the Sakka area best for beginners?
        responses:
          - target: はい、緩くて広いです。
            pronunciation: hai, yurukute hiroi desu
            meaning: Yes, it’s wide and gentle.
          - target: はい、ここからはシャトルで行ってください。
            pronunciation: hai, koko kara wa shatoru de itte kudasai
            audioText: はい、ここからはシャトルでいってください。
            meaning: Yes, take the shuttle from here.
      riesen:
        target: リーゼンスラロームは圧雪されていますか？
        pronunciation: rīzen surarōmu wa assetsu sarete imasu ka
        english: Has the Riesen Slalom run been groomed?
        responses:
          - target: はい、朝一番が最高ですよ。
            pronunciation: hai, asa ichiban ga saikō desu yo
            meaning: Yes, it’s superb first thing.
          - target: 午後はこぶになっています。
            pronunciation: gogo wa kobu ni natte imasu
            audioText: 午後はコブになっています。
            meaning: It’s bumpy by the afternoon.
      plan:
        target: 八方池の方面へ出るには登山届が要りますか？
        pronunciation: happōike no hōmen e deru ni wa tozan todoke ga irimasu ka
        audioText: ハッポウイケの方面へ出るには登山届が要りますか？
        english: Do I need to file a plan to go up towards Happō pond?
        responses:
          - target: はい、必ず提出してください。
            pronunciation: hai, kanarazu teishutsu shite kudasai
            meaning: Yes, you must.
          - target: はい、冬はガイドと行くことをおすすめします。
            pronunciation: hai, fuyu wa gaido to iku koto o osusume shimasu
            meaning: Yes, and in winter we advise going with a guide.
      downhill:
        isSmallTalk: true
        target: オリンピックの滑降のスタート地点はどこですか？
        pronunciation: orinpikku no kakkō no sutāto chiten wa doko desu ka
        english: Where did the Olympic downhill start?
        responses:
          - target: 一番上のリフトの近くです。
            pronunciation: ichiban ue no rifuto no chikaku desu
            audioText: いちばんうえのリフトの近くです。
            meaning: Near the top lift.
          - target: 上に小屋が残っていますよ。
            pronunciation: ue ni koya ga nokotte imasu yo
            meaning: The start hut is still up there.
  nozawa-ski:
    name: Nozawa Onsen Snow Resort
    localName: 野沢温泉スキー場
    scenario: ski_resort
    position: [36.919, 138.452]
    matchRadiusM: 1500
    note: >-
      The slopes rise directly above an old hot-spring village, with two gondolas from different ends of it. Ask for “Nagasaka” or “Hikage”
      by name, and for “Yamabiko” for the best snow on top. Carry skis upright in the narrow village lanes.
    phrases:
      yamabiko:
        target: やまびこへは長坂ゴンドラで行けますか？
        pronunciation: yamabiko e wa nagasaka gondora de ikemasu ka
        audioText: やまびこへはナガサカゴンドラで行けますか？
        english: Does the Nagasaka gondola go to Yamabiko?
        responses:
          - target: はい、終点からリフトに乗り継ぎます。
            pronunciation: hai, shūten kara rifuto ni noritsugimasu
            meaning: Yes, then take a chair from the top.
          - target: はい、中間駅では降りないでください。
            pronunciation: hai, chūkan’eki de wa orinaide kudasai
            audioText: はい、チュウカンエキでは降りないでください。
            meaning: Yes, don’t get off at the middle station.
      skyline:
        target: スカイラインコースは幅が狭いですか？
        pronunciation: sukairain kōsu wa haba ga semai desu ka
        english: Is the Skyline run narrow?
        responses:
          - target: 尾根なので、狭い所があります。
            pronunciation: one na node, semai tokoro ga arimasu
            meaning: It’s on a ridge, so in places.
          - target: はい、夕方は混むので中級以上向けです。
            pronunciation: hai, yūgata wa komu node chūkyū ijō muke desu
            meaning: Yes, and busy late on, so it’s for intermediates upwards.
      walkway:
        target: 温泉街からの動く歩道はどこですか？
        pronunciation: onsengai kara no ugoku hodō wa doko desu ka
        english: Where is the moving walkway from the village?
        responses:
          - target: 「遊ロード」ですね。大湯の上のほうです。
            pronunciation: yū rōdo desu ne. ōyu no ue no hō desu
            audioText: 「ゆうロード」ですね。おおゆの上のほうです。
            meaning: The Yū Road? It’s uphill from Ō-yu.
          - target: この坂の先です。日影ゲレンデに着きます。
            pronunciation: kono saka no saki desu. hikage gerende ni tsukimasu
            audioText: この坂の先です。ひかげゲレンデに着きます。
            meaning: Up this slope. It takes you to the Hikage base.
      fire:
        target: 道祖神の火祭りの会場はどこですか？
        pronunciation: dōsojin no himatsuri no kaijō wa doko desu ka
        audioText: どうそじんの火祭りの会場はどこですか？
        english: Where is the Dōsojin fire festival held?
        responses:
          - target: 村の中の広場で、一月十五日です。
            pronunciation: mura no naka no hiroba de, ichigatsu jūgonichi desu
            audioText: 村の中の広場で、いちがつ十五日です。
            meaning: In a field in the village, on 15 January.
          - target: 村の中です。入場制限があるので宿で聞いてください。
            pronunciation: mura no naka desu. nyūjō seigen ga aru node yado de kiite kudasai
            meaning: In the village. Entry is restricted, so ask at your inn.
  nozawa-oyu:
    name: Ō-yu
    localName: 野沢温泉 大湯
    scenario: onsen
    position: [36.9227, 138.4478]
    matchRadiusM: 60
    note: >-
      The grandest of Nozawa’s thirteen public baths is looked after by villagers. There are no showers or attendants, and the water is
      extremely hot. Leave a donation in the box.
    phrases:
      no-shower:
        target: シャワーがないのですが、体はどう洗えばいいですか？
        pronunciation: shawā ga nai no desu ga, karada wa dō araeba ii desu ka
        english: There’s no shower, so how should I wash?
        responses:
          - target: おけでお湯をくんで流すんだよ。
            pronunciation: oke de oyu o kunde nagasu n da yo
            meaning: Scoop water with a basin and rinse.
          - target: しゃがんで、しぶきが湯船に入らないようにね。
            pronunciation: shagande, shibuki ga yubune ni hairanai yō ni ne
            meaning: Crouch down, and don’t splash into the bath.
      cold-water:
        target: 熱すぎるので、水を足してもいいですか？
        pronunciation: atsusugiru node, mizu o tashite mo ii desu ka
        english: It’s too hot. May I add cold water?
        responses:
          - target: ぬる湯のほうならいいよ。
            pronunciation: nuruyu no hō nara ii yo
            audioText: ぬるゆのほうならいいよ。
            meaning: In the cooler tub, yes.
          - target: いいけど、出る時は止めてね。
            pronunciation: ii kedo, deru toki wa tomete ne
            meaning: All right, but turn it off when you leave.
      donation:
        target: 外湯のお金はどこに入れればいいですか？
        pronunciation: sotoyu no okane wa doko ni irereba ii desu ka
        audioText: そとゆのお金はどこにいれればいいですか？
        english: Where do I put money for the public bath?
        responses:
          - target: 入口の箱に、気持ちだけ。
            pronunciation: iriguchi no hako ni, kimochi dake
            meaning: In the box at the door, whatever you like.
          - target: 外のさい銭箱です。掃除に使われます。
            pronunciation: soto no saisenbako desu. sōji ni tsukawaremasu
            meaning: In the box outside. It goes on upkeep.
      eggs:
        target: 温泉卵はどこで作れますか？
        pronunciation: onsen tamago wa doko de tsukuremasu ka
        english: Where can I cook hot-spring eggs?
        responses:
          - target: 卵用の箱がある外湯でどうぞ。
            pronunciation: tamagoyō no hako ga aru sotoyu de dōzo
            audioText: 卵用の箱があるそとゆでどうぞ。
            meaning: At the bathhouses that have an egg box.
          - target: 麻釜は村の人専用だから入らないでね。
            pronunciation: ogama wa mura no hito sen’yō da kara hairanaide ne
            audioText: オガマは村の人専用だから入らないでね。
            meaning: Not at Ogama, which is for villagers only.
  shiga-kogen:
    name: Shiga Kōgen
    localName: 志賀高原
    scenario: ski_resort
    position: [36.733, 138.508]
    matchRadiusM: 3000
    note: >-
      Eighteen linked areas share one pass on a high, cold plateau. It is easy to end the day far from your hotel, so note the last lifts
      and shuttle buses.
    phrases:
      bus:
        target: 横手山へのバスはリフト券で乗れますか？
        pronunciation: yokoteyama e no basu wa rifutoken de noremasu ka
        audioText: ヨコテヤマへのバスはリフト券で乗れますか？
        english: Does my lift pass cover the bus to Yokoteyama?
        responses:
          - target: 全山共通券なら乗れます。
            pronunciation: zenzan kyōtsūken nara noremasu
            audioText: ぜんざん共通券なら乗れます。
            meaning: It does if it’s the all-mountain pass.
          - target: はい、本数が少ないのでご注意ください。
            pronunciation: hai, honsū ga sukunai node gochūi kudasai
            meaning: Yes, but they aren’t frequent.
      yakebitai:
        target: 一の瀬から焼額山まで滑って行けますか？
        pronunciation: ichinose kara yakebitaiyama made subette ikemasu ka
        audioText: いちのせからやけびたいやままで滑って行けますか？
        english: Can I ski from Ichinose to Yakebitaiyama?
        responses:
          - target: はい、リフトを乗り継げば行けます。
            pronunciation: hai, rifuto o noritsugeba ikemasu
            meaning: Yes, by linking lifts.
          - target: 連絡リフトは四時頃に終わりますよ。
            pronunciation: renraku rifuto wa yoji goro ni owarimasu yo
            audioText: 連絡リフトはヨジごろに終わりますよ。
            meaning: The linking lifts stop at about four.
      snowboard:
        target: スノーボードが禁止のエリアはありますか？
        pronunciation: sunōbōdo ga kinshi no eria wa arimasu ka
        english: Are snowboards banned in any area?
        responses:
          - target: このマップでご確認ください。
            pronunciation: kono mappu de gokakunin kudasai
            meaning: Check on this map.
          - target: この辺りは大丈夫ですが、平らな連絡路が多いです。
            pronunciation: kono atari wa daijōbu desu ga, taira na renrakuro ga ōi desu
            meaning: They’re fine round here, but many links are flat.
      bakery:
        target: 山頂のパン屋さんは今日やっていますか？
        pronunciation: sanchō no pan’ya-san wa kyō yatte imasu ka
        english: Is the summit bakery open today?
        responses:
          - target: 横手山ですね。リフトが動けば開きます。
            pronunciation: yokoteyama desu ne. rifuto ga ugokeba akimasu
            audioText: よこてやまですね。リフトが動けばあきます。
            meaning: On Yokoteyama? It opens if the lifts run.
          - target: お昼には売り切れますよ。
            pronunciation: ohiru ni wa urikiremasu yo
            meaning: It sells out by lunchtime.
  togakushi:
    name: Togakushi Shrine Okusha
    localName: 戸隠神社 奥社
    kind: Shrine
    scenario: shrine_temple
    position: [36.7655, 138.0622]
    matchRadiusM: 900
    note: >-
      The innermost of Togakushi’s five shrines lies two kilometres up an avenue of giant cedars. In midwinter the shrine is shut and the
      path can be closed for avalanche risk.
    phrases:
      cedars:
        target: 杉並木は赤い門の先ですか？
        pronunciation: suginamiki wa akai mon no saki desu ka
        english: Is the cedar avenue beyond the red gate?
        responses:
          - target: はい、随神門から始まります。
            pronunciation: hai, zuijinmon kara hajimarimasu
            audioText: はい、ずいじんもんから始まります。
            meaning: Yes, it starts at the Zuijin gate.
          - target: はい、根を踏まないでくださいね。
            pronunciation: hai, ne o fumanaide kudasai ne
            meaning: Yes. Please keep off the roots.
      bears:
        target: この参道に熊は出ますか？
        pronunciation: kono sandō ni kuma wa demasu ka
        english: Are there bears on this path?
        responses:
          - target: 出ることがあります。鈴を持ってください。
            pronunciation: deru koto ga arimasu. suzu o motte kudasai
            meaning: Sometimes. Carry a bell.
          - target: 朝と夕方は一人で歩かないでください。
            pronunciation: asa to yūgata wa hitori de arukanaide kudasai
            audioText: 朝と夕方はひとりで歩かないでください。
            meaning: Don’t walk alone at dawn or dusk.
      five:
        target: 五社を一日で回れますか？
        pronunciation: gosha o ichinichi de mawaremasu ka
        audioText: ごしゃをいちにちで回れますか？
        english: Can I visit all five shrines in a day?
        responses:
          - target: 歩いて五時間ほどです。
            pronunciation: aruite gojikan hodo desu
            meaning: It’s about five hours on foot.
          - target: バスも使えば半日です。
            pronunciation: basu mo tsukaeba hannichi desu
            meaning: Half a day if you use the bus too.
      fortune:
        isSmallTalk: true
        target: おみくじで年齢を聞かれるのはなぜですか？
        pronunciation: omikuji de nenrei o kikareru no wa naze desu ka
        english: Why am I asked my age for a fortune?
        responses:
          - target: 神職が祝詞を上げて引くからです。
            pronunciation: shinshoku ga norito o agete hiku kara desu
            audioText: 神職がのりとを上げて引くからです。
            meaning: A priest prays and draws it on your behalf.
          - target: 神様にお伝えするためです。数え年でどうぞ。
            pronunciation: kamisama ni otsutae suru tame desu. kazoedoshi de dōzo
            audioText: 神様にお伝えするためです。数えどしでどうぞ。
            meaning: To tell the god. Give the age you turn this year, plus one.
  uzuraya:
    name: Uzuraya
    localName: うずら家
    scenario: restaurant
    position: [36.7414, 138.0852]
    matchRadiusM: 70
    note: >-
      This soba house by Togakushi’s middle shrine is so popular that people sign the list hours before it opens. Write your name and party
      size as soon as you arrive, and listen for the call. Order “zaru soba”, and drink the last of the sauce mixed with the hot cooking
      water.
    phrases:
      list:
        target: 朝のうちに名簿に名前を書けますか？
        pronunciation: asa no uchi ni meibo ni namae o kakemasu ka
        english: Can I put my name on the list first thing?
        responses:
          - target: はい、店先に出しております。
            pronunciation: hai, misesaki ni dashite orimasu
            meaning: Yes, it’s out at the front.
          - target: 本日の受付はいっぱいになりました。
            pronunciation: honjitsu no uketsuke wa ippai ni narimashita
            meaning: Today’s list is full.
      new-crop:
        target: 新そばはもう出ていますか？
        pronunciation: shinsoba wa mō dete imasu ka
        english: Is the new-season soba in yet?
        responses:
          - target: 十一月頃からです。
            pronunciation: jūichigatsu goro kara desu
            meaning: From about November.
          - target: はい、香りがいいですよ。
            pronunciation: hai, kaori ga ii desu yo
            meaning: Yes, and it’s very fragrant.
      tempura:
        target: きのこや山菜の天ぷらはありますか？
        pronunciation: kinoko ya sansai no tenpura wa arimasu ka
        english: Do you have mushroom or wild vegetable tempura?
        responses:
          - target: 今はきのこの盛り合わせです。
            pronunciation: ima wa kinoko no moriawase desu
            meaning: It’s mixed mushrooms at the moment.
          - target: 山菜は春だけなんです。
            pronunciation: sansai wa haru dake nan desu
            meaning: Wild vegetables are spring only.
      bundles:
        isSmallTalk: true
        target: おそばが五つに分けてあるのはなぜですか？
        pronunciation: osoba ga itsutsu ni wakete aru no wa naze desu ka
        english: Why is the soba in five bundles?
        responses:
          - target: 戸隠の「ぼっち盛り」です。
            pronunciation: togakushi no botchimori desu
            audioText: とがくしの「ぼっちもり」です。
            meaning: It’s the Togakushi way of serving.
          - target: 五つの神社にちなむと言われます。
            pronunciation: itsutsu no jinja ni chinamu to iwaremasu
            meaning: It’s said to be for the five shrines.
  yawataya-isogoro:
    name: Yawataya Isogorō
    localName: 八幡屋礒五郎 本店
    kind: Spice Shop
    scenario: shopping
    position: [36.6566, 138.1877]
    matchRadiusM: 60
    note: >-
      This shop at the gate of Zenkō-ji has sold seven-spice pepper since 1736. Ask for “shichimi”, and at the blending counter say “karame”
      for hotter or “yuzu ōme” for more citrus. Order before visiting the temple in case there is a wait.
    phrases:
      blend:
        target: 自分好みの七味を調合してもらえますか？
        pronunciation: jibungonomi no shichimi o chōgō shite moraemasu ka
        audioText: 自分ごのみの七味を調合してもらえますか？
        english: Can you blend seven-spice to my taste?
        responses:
          - target: はい、辛さはどうなさいますか？
            pronunciation: hai, karasa wa dō nasaimasu ka
            audioText: はい、からさはどうなさいますか？
            meaning: Yes. How hot would you like it?
          - target: 香りはゆずと山椒、どちらがお好きですか？
            pronunciation: kaori wa yuzu to sanshō, dochira ga osuki desu ka
            audioText: 香りはゆずとさんしょう、どちらがお好きですか？
            meaning: Do you prefer yuzu or sanshō for aroma?
      seven:
        target: 七つの材料は何ですか？
        pronunciation: nanatsu no zairyō wa nan desu ka
        audioText: 七つの材料はなんですか？
        english: What are the seven ingredients?
        responses:
          - target: 唐辛子、しょうが、しそ、山椒、陳皮、ごま、麻の実です。
            pronunciation: tōgarashi, shōga, shiso, sanshō, chinpi, goma, asa no mi desu
            audioText: とうがらし、しょうが、しそ、さんしょう、ちんぴ、ごま、麻の実です。
            meaning: Chilli, ginger, shiso, sanshō, citrus peel, sesame and hemp seed.
          - target: こちらに英語の表がございます。
            pronunciation: kochira ni eigo no hyō ga gozaimasu
            audioText: こちらに英語のヒョウがございます。
            meaning: Here’s a list in English.
      tin:
        target: 善光寺の絵の缶を三つください。
        pronunciation: zenkōji no e no kan o mittsu kudasai
        english: Three of the tins with Zenkō-ji on them, please.
        responses:
          - target: 定番の七味でよろしいですか？
            pronunciation: teiban no shichimi de yoroshii desu ka
            meaning: With the classic blend?
          - target: 今年限定の缶もございます。
            pronunciation: kotoshi gentei no kan mo gozaimasu
            meaning: There’s also this year’s special tin.
      hemp:
        target: 麻の実を抜いて作れますか？
        pronunciation: asa no mi o nuite tsukuremasu ka
        english: Can you make it without hemp seed?
        responses:
          - target: 調合でしたら抜けます。
            pronunciation: chōgō deshitara nukemasu
            meaning: We can in a custom blend.
          - target: 海外へお持ちなら、一味もございます。
            pronunciation: kaigai e omochi nara, ichimi mo gozaimasu
            audioText: 海外へお持ちなら、いちみもございます。
            meaning: If it’s going abroad, there’s plain chilli too.
  hokusai-museum:
    name: Hokusai Museum Obuse
    localName: 北斎館
    scenario: museum
    position: [36.6945, 138.3172]
    matchRadiusM: 80
    note: >-
      Hokusai came to the chestnut town of Obuse in his eighties. Ask for “Hokusai-kan”, and for “matsuri yatai” to find the two festival
      floats whose ceilings he painted. Pictures rotate, so check at the desk for any one you have come to see.
    phrases:
      waves:
        target: 祭り屋台の波の天井絵はどこですか？
        pronunciation: matsuri yatai no nami no tenjōe wa doko desu ka
        english: Where are the wave paintings from the festival float?
        responses:
          - target: 一番奥の展示室です。
            pronunciation: ichiban oku no tenjishitsu desu
            meaning: In the last gallery.
          - target: この先です。男浪と女浪の二枚です。
            pronunciation: kono saki desu. onami to menami no nimai desu
            audioText: この先です。おなみとめなみの二枚です。
            meaning: Just ahead. There’s a male and a female wave.
      phoenix:
        target: 鳳凰の天井絵のお寺は遠いですか？
        pronunciation: hōō no tenjōe no otera wa tōi desu ka
        audioText: ほうおうの天井絵のお寺は遠いですか？
        english: Is the temple with the phoenix ceiling far?
        responses:
          - target: 岩松院まで歩いて三十分です。
            pronunciation: ganshōin made aruite sanjuppun desu
            audioText: がんしょういんまで歩いてさんじゅっぷんです。
            meaning: Ganshō-in is thirty minutes’ walk.
          - target: 自転車なら十分ほどです。
            pronunciation: jitensha nara juppun hodo desu
            audioText: 自転車ならじゅっぷんほどです。
            meaning: About ten minutes by bicycle.
      why:
        isSmallTalk: true
        target: 北斎はなぜ小布施に来たんですか？
        pronunciation: hokusai wa naze obuse ni kita n desu ka
        audioText: ホクサイはなぜおぶせに来たんですか？
        english: Why did Hokusai come to Obuse?
        responses:
          - target: 地元の豪商に招かれたんです。
            pronunciation: jimoto no gōshō ni manekareta n desu
            meaning: A wealthy local merchant invited him.
          - target: 支援者がアトリエを用意したからです。
            pronunciation: shiensha ga atorie o yōi shita kara desu
            meaning: A patron gave him a studio here.
      brush:
        isSmallTalk: true
        target: これは版画ではなく肉筆ですか？
        pronunciation: kore wa hanga de wa naku nikuhitsu desu ka
        english: Is this painted by hand rather than printed?
        responses:
          - target: はい、晩年に筆で描いたものです。
            pronunciation: hai, bannen ni fude de kaita mono desu
            audioText: はい、晩年に筆でかいたものです。
            meaning: Yes, with a brush, late in his life.
          - target: そちらは木版画です。
            pronunciation: sochira wa mokuhanga desu
            meaning: That one is a woodblock print.
