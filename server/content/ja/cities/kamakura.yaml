name: Kamakura
localName: 鎌倉
countryCode: JP
position: [35.3192, 139.5467]
radiusKm: 9
venues:
  kotoku-in:
    name: Kōtoku-in
    localName: 高徳院
    englishName: Great Buddha of Kamakura
    kind: Temple
    scenario: shrine_temple
    position: [35.3167, 139.5357]
    matchRadiusM: 100
    note: >-
      The bronze Great Buddha was cast in the thirteenth century and has sat in the open since its hall was destroyed. Ask for “Daibutsu”
      rather than the temple’s name. To step inside it, have coins ready and ask for “tainai haikan”; the stair is very narrow, so let
      people out first.
    phrases:
      inside:
        target: 大仏様の胎内に入りたいです。
        pronunciation: daibutsu-sama no tainai ni hairitai desu
        audioText: だいぶつさまの胎内に入りたいです。
        english: I’d like to go inside the Great Buddha.
        responses:
          - target: 右側の入口で小銭をお納めください。
            pronunciation: migigawa no iriguchi de kozeni o oosame kudasai
            meaning: Pay a coin at the door on the right.
          - target: 暑さのため、今日は中止です。
            pronunciation: atsusa no tame, kyō wa chūshi desu
            meaning: It’s closed today because of the heat.
      trail:
        target: 大仏ハイキングコースの入口はどこですか？
        pronunciation: daibutsu haikingu kōsu no iriguchi wa doko desu ka
        english: Where does the Daibutsu hiking trail start?
        responses:
          - target: トンネルの手前の階段です。
            pronunciation: tonneru no temae no kaidan desu
            meaning: At the steps just before the tunnel.
          - target: この先ですが、雨のあとは滑りますよ。
            pronunciation: kono saki desu ga, ame no ato wa suberimasu yo
            meaning: Up the road, but it’s slippery after rain.
      hall:
        isSmallTalk: true
        target: なぜ屋根がないんですか？
        pronunciation: naze yane ga nai n desu ka
        english: Why is there no roof over it?
        responses:
          - target: お堂は台風や地震で壊れたそうです。
            pronunciation: odō wa taifū ya jishin de kowareta sō desu
            meaning: Storms and earthquakes are said to have destroyed the hall.
          - target: 五百年以上、このままです。
            pronunciation: gohyakunen ijō, kono mama desu
            meaning: It’s been like this for over five hundred years.
      sandals:
        isSmallTalk: true
        target: あの大きなわらじは誰が作ったんですか？
        pronunciation: ano ōkina waraji wa dare ga tsukutta n desu ka
        english: Who made those giant straw sandals?
        responses:
          - target: 茨城の子どもたちです。
            pronunciation: ibaraki no kodomotachi desu
            meaning: Children from Ibaraki.
          - target: 大仏様に歩いてほしいと奉納されました。
            pronunciation: daibutsu-sama ni aruite hoshii to hōnō saremashita
            audioText: だいぶつさまに歩いてほしいと奉納されました。
            meaning: They were offered so that the Buddha could go walking.
  tsurugaoka:
    name: Tsurugaoka Hachimangū
    localName: 鶴岡八幡宮
    kind: Shrine
    scenario: shrine_temple
    position: [35.3259, 139.5563]
    matchRadiusM: 250
    note: >-
      The shrine of the first Kamakura shogun stands at the head of an avenue running from the sea. Locals call it “Hachiman-sama”. Rinse
      your hands before climbing the great stairway, and stand back if a wedding is under way on the open stage below it.
    phrases:
      ponds:
        target: 源氏池はどちら側ですか？
        pronunciation: genji ike wa dochiragawa desu ka
        audioText: ゲンジイケはどちら側ですか？
        english: Which side is the Genji pond?
        responses:
          - target: 本宮に向かって右です。
            pronunciation: hongū ni mukatte migi desu
            audioText: ほんぐうに向かって右です。
            meaning: On the right as you face the shrine.
          - target: 白い旗が立っているほうです。
            pronunciation: shiroi hata ga tatte iru hō desu
            meaning: The one with the white banners.
      archery:
        target: 流鏑馬はどこを走りますか？
        pronunciation: yabusame wa doko o hashirimasu ka
        audioText: ヤブサメはどこを走りますか？
        english: Where do the mounted archers ride?
        responses:
          - target: 参道を横切る、この道です。
            pronunciation: sandō o yokogiru, kono michi desu
            meaning: Along this track across the approach.
          - target: 東から西へ駆け抜けます。
            pronunciation: higashi kara nishi e kakenukemasu
            meaning: They gallop through from east to west.
      doves:
        isSmallTalk: true
        target: 額の「八」の字は鳩ですか？
        pronunciation: gaku no hachi no ji wa hato desu ka
        audioText: ガクの「ハチ」の字はハトですか？
        english: Is the first character on the plaque made of doves?
        responses:
          - target: はい、鳩は神様のお使いです。
            pronunciation: hai, hato wa kamisama no otsukai desu
            audioText: はい、ハトは神様のお使いです。
            meaning: Yes, doves are the god’s messengers.
          - target: よく気づきましたね。
            pronunciation: yoku kizukimashita ne
            meaning: Well spotted.
      ginkgo:
        isSmallTalk: true
        target: 石段の横の切り株は何ですか？
        pronunciation: ishidan no yoko no kirikabu wa nan desu ka
        audioText: 石段の横の切り株はなんですか？
        english: What’s the stump beside the steps?
        responses:
          - target: 強風で倒れた大銀杏です。
            pronunciation: kyōfū de taoreta ōichō desu
            audioText: 強風で倒れたおおいちょうです。
            meaning: The great ginkgo that a gale blew down.
          - target: ご神木です。隣で若い木が育っています。
            pronunciation: goshinboku desu. tonari de wakai ki ga sodatte imasu
            meaning: Our sacred tree. A young one is growing beside it.
  hase-dera:
    name: Hase-dera
    localName: 長谷寺
    kind: Temple
    scenario: shrine_temple
    position: [35.3125, 139.5331]
    matchRadiusM: 110
    note: >-
      This hillside temple has a gilded Kannon over nine metres tall, a cave and a view of the bay. The rows of small Jizō statues
      commemorate children who have died, so be quiet there and do not touch them.
    phrases:
      hydrangea:
        answerInput: number
        target: あじさいの道は何分待ちですか？
        pronunciation: ajisai no michi wa nanpun machi desu ka
        audioText: あじさいの道はなんぷん待ちですか？
        english: How long is the wait for the hydrangea path?
        responses:
          - target: 九十分です。番号でお呼びします。
            pronunciation: kyūjuppun desu. bangō de oyobi shimasu
            audioText: きゅうじゅっぷんです。番号でお呼びします。
            meaning: Ninety minutes. We call you by number.
          - target: 今は時期ではないので、すぐ入れます。
            pronunciation: ima wa jiki de wa nai node, sugu hairemasu
            audioText: 今は時期ではないので、すぐハイれます。
            meaning: It’s out of season, so go straight in.
      cave:
        target: 弁天窟の天井は低いですか？
        pronunciation: bentenkutsu no tenjō wa hikui desu ka
        audioText: べんてんくつの天井は低いですか？
        english: Is the ceiling low in the Benten cave?
        responses:
          - target: はい、かがんでお進みください。
            pronunciation: hai, kagande osusumi kudasai
            meaning: Yes, you’ll need to stoop.
          - target: 奥だけです。頭にご注意ください。
            pronunciation: oku dake desu. atama ni gochūi kudasai
            meaning: Only at the back. Mind your head.
      jizo:
        target: 三体並んだ笑顔のお地蔵様はどこですか？
        pronunciation: santai naranda egao no ojizō-sama wa doko desu ka
        english: Where are the three smiling Jizō?
        responses:
          - target: 境内の三か所にいらっしゃいます。
            pronunciation: keidai no sankasho ni irasshaimasu
            audioText: ケイダイの三か所にいらっしゃいます。
            meaning: There are three sets around the grounds.
          - target: 一つは石段の途中ですよ。
            pronunciation: hitotsu wa ishidan no tochū desu yo
            meaning: One is halfway up the steps.
      shell:
        target: かきの殻の絵馬には何を書けばいいですか？
        pronunciation: kaki no kara no ema ni wa nani o kakeba ii desu ka
        audioText: かきの殻の絵馬にはなにを書けばいいですか？
        english: What do I write on the oyster shell plaque?
        responses:
          - target: 内側に願い事をどうぞ。
            pronunciation: uchigawa ni negaigoto o dōzo
            meaning: Your wish, on the inside.
          - target: お名前とお願いを一つです。
            pronunciation: onamae to onegai o hitotsu desu
            meaning: Your name and one wish.
  hokoku-ji:
    name: Hōkoku-ji
    localName: 報国寺
    englishName: Bamboo Temple
    kind: Temple
    scenario: shrine_temple
    position: [35.32, 139.5692]
    matchRadiusM: 90
    note: >-
      A grove of some two thousand bamboos grows behind this small Zen temple, with a tea pavilion at the far end. Buy the tea ticket at the
      entrance.
    phrases:
      tea:
        target: 竹の庭と抹茶の券を一緒にください。
        pronunciation: take no niwa to matcha no ken o issho ni kudasai
        english: Tickets for the bamboo garden and matcha, please.
        responses:
          - target: 奥の茶席でこの券をお渡しください。
            pronunciation: oku no chaseki de kono ken o owatashi kudasai
            meaning: Hand this in at the tea pavilion.
          - target: お抹茶の受付は終わりました。
            pronunciation: omatcha no uketsuke wa owarimashita
            meaning: We’ve stopped serving matcha.
      sweets:
        target: 干菓子はお茶の前に食べますか？
        pronunciation: higashi wa ocha no mae ni tabemasu ka
        audioText: ヒガシはお茶の前に食べますか？
        english: Do I eat the dry sweets before the tea?
        responses:
          - target: はい、先に召し上がってください。
            pronunciation: hai, saki ni meshiagatte kudasai
            meaning: Yes, have them first.
          - target: 作法は気にせずどうぞ。
            pronunciation: sahō wa ki ni sezu dōzo
            meaning: Don’t worry about etiquette.
      caves:
        isSmallTalk: true
        target: 崖の穴は何ですか？
        pronunciation: gake no ana wa nan desu ka
        audioText: 崖の穴はなんですか？
        english: What are the hollows in the cliff?
        responses:
          - target: 「やぐら」という昔のお墓です。
            pronunciation: yagura to iu mukashi no ohaka desu
            meaning: Medieval tombs called yagura.
          - target: 足利一族のお墓と伝わります。
            pronunciation: ashikaga ichizoku no ohaka to tsutawarimasu
            audioText: あしかが一族のお墓と伝わります。
            meaning: They’re said to be Ashikaga family graves.
      shoots:
        isSmallTalk: true
        target: たけのこはいつ出ますか？
        pronunciation: takenoko wa itsu demasu ka
        english: When do the bamboo shoots come up?
        responses:
          - target: 四月から五月です。
            pronunciation: shigatsu kara gogatsu desu
            meaning: In April and May.
          - target: 春です。一日で驚くほど伸びますよ。
            pronunciation: haru desu. ichinichi de odoroku hodo nobimasu yo
            audioText: 春です。いちにちで驚くほど伸びますよ。
            meaning: In spring. They grow amazingly in a day.
  kencho-ji:
    name: Kenchō-ji
    localName: 建長寺
    kind: Temple
    scenario: shrine_temple
    position: [35.3318, 139.5553]
    matchRadiusM: 220
    note: >-
      Founded in 1253, this is the first-ranked of Kamakura’s Zen temples and still trains monks. Take off your shoes for the abbot’s hall,
      and keep out of the monks’ quarters. Ask for “Hansōbō” to find the long steps to the goblin-guarded shrine.
    phrases:
      tengu:
        answerInput: number
        target: 天狗のいる半僧坊まで何段ありますか？
        pronunciation: tengu no iru hansōbō made nandan arimasu ka
        audioText: てんぐのいるハンソウボウまでなんだんありますか？
        english: How many steps is it to the goblins at Hansōbō?
        responses:
          - target: 二百五十段ほどです。
            pronunciation: nihyaku gojūdan hodo desu
            meaning: About two hundred and fifty.
          - target: 片道二十分です。富士山も見えますよ。
            pronunciation: katamichi nijuppun desu. fujisan mo miemasu yo
            audioText: 片道にじゅっぷんです。富士山も見えますよ。
            meaning: Twenty minutes each way. You may see Mount Fuji.
      soup:
        isSmallTalk: true
        target: けんちん汁はこのお寺が発祥ですか？
        pronunciation: kenchinjiru wa kono otera ga hasshō desu ka
        audioText: けんちんじるはこのお寺が発祥ですか？
        english: Did kenchin soup begin at this temple?
        responses:
          - target: そう伝えられています。
            pronunciation: sō tsutaerarete imasu
            meaning: So it is said.
          - target: はい、門前のお店で食べられますよ。
            pronunciation: hai, monzen no omise de taberaremasu yo
            meaning: Yes, you can have it outside the gate.
      junipers:
        isSmallTalk: true
        target: この古い木は樹齢何年ですか？
        pronunciation: kono furui ki wa jurei nannen desu ka
        audioText: この古い木は樹齢なんねんですか？
        english: How old are these ancient trees?
        responses:
          - target: 約七百六十年です。
            pronunciation: yaku nanahyaku rokujūnen desu
            meaning: About 760 years.
          - target: 開山が中国の種をまいたそうです。
            pronunciation: kaisan ga chūgoku no tane o maita sō desu
            audioText: かいさんが中国の種をまいたそうです。
            meaning: The founder is said to have sown seeds from China.
      dragon:
        isSmallTalk: true
        target: 天井の龍の爪は何本ですか？
        pronunciation: tenjō no ryū no tsume wa nanbon desu ka
        audioText: 天井の龍の爪はなんぼんですか？
        english: How many claws has the dragon on the ceiling?
        responses:
          - target: 五本です。日本では珍しいんですよ。
            pronunciation: gohon desu. nihon de wa mezurashii n desu yo
            meaning: Five, which is unusual in Japan.
          - target: 法堂で数えてみてください。
            pronunciation: hattō de kazoete mite kudasai
            audioText: ハットウで数えてみてください。
            meaning: Go and count them in the Dharma hall.
  engaku-ji:
    name: Engaku-ji
    localName: 円覚寺
    kind: Temple
    scenario: shrine_temple
    position: [35.3377, 139.5478]
    matchRadiusM: 200
    note: >-
      This Zen monastery beside Kita-Kamakura station was founded in 1282 for the dead of both sides in the Mongol invasions. Several
      sub-temples are closed, so stop at any bamboo rail across a gate. Ask at the entrance about “zazenkai” if you would like to join a
      meditation session.
    phrases:
      bell:
        target: 国宝の大きな鐘はどこですか？
        pronunciation: kokuhō no ōkina kane wa doko desu ka
        english: Where is the great National Treasure bell?
        responses:
          - target: 山門の右の長い階段の上です。
            pronunciation: sanmon no migi no nagai kaidan no ue desu
            meaning: Up the long steps right of the main gate.
          - target: あの丘の上です。つくことはできません。
            pronunciation: ano oka no ue desu. tsuku koto wa dekimasen
            meaning: On that hill. It can’t be rung.
      relic:
        target: 舎利殿の近くまで行けますか？
        pronunciation: shariden no chikaku made ikemasu ka
        audioText: しゃりでんの近くまで行けますか？
        english: Can I get close to the relic hall?
        responses:
          - target: 修行の場なので、門からご覧ください。
            pronunciation: shugyō no ba na node, mon kara goran kudasai
            meaning: Monks train there, so please look from the gate.
          - target: お正月などの特別公開の時だけです。
            pronunciation: oshōgatsu nado no tokubetsu kōkai no toki dake desu
            meaning: Only at special openings, such as New Year.
      ozu:
        target: 小津監督のお墓にお参りできますか？
        pronunciation: ozu kantoku no ohaka ni omairi dekimasu ka
        audioText: おづ監督のお墓にお参りできますか？
        english: May I visit the film director Ozu’s grave?
        responses:
          - target: 墓地ではお静かにお願いします。
            pronunciation: bochi de wa oshizuka ni onegai shimasu
            meaning: Please be quiet in the cemetery.
          - target: 場所のご案内はしておりません。
            pronunciation: basho no goannai wa shite orimasen
            meaning: We don’t give directions to graves.
      dawn:
        target: 早朝の座禅会は初心者でも大丈夫ですか？
        pronunciation: sōchō no zazenkai wa shoshinsha de mo daijōbu desu ka
        english: Is the dawn meditation suitable for beginners?
        responses:
          - target: はい、少し早めにお越しください。
            pronunciation: hai, sukoshi hayame ni okoshi kudasai
            meaning: Yes, come a little early.
          - target: 説明は日本語だけになります。
            pronunciation: setsumei wa nihongo dake ni narimasu
            meaning: The instructions are in Japanese only.
  zeniarai-benten:
    name: Zeniarai Benten
    localName: 銭洗弁財天宇賀福神社
    kind: Shrine
    scenario: shrine_temple
    position: [35.3258, 139.5422]
    matchRadiusM: 80
    note: >-
      You enter this shrine through a tunnel in the rock. Money washed in its cave spring is said to multiply. Get a “zaru”, a bamboo
      basket, with candle and incense at the office, then ladle water over your coins and return the basket.
    phrases:
      basket:
        target: お金を洗うざるはどこで借りられますか？
        pronunciation: okane o arau zaru wa doko de kariraremasu ka
        english: Where can I borrow a basket for washing money?
        responses:
          - target: 社務所で、ろうそくと一緒にお渡しします。
            pronunciation: shamusho de, rōsoku to issho ni owatashi shimasu
            meaning: At the office, along with a candle.
          - target: こちらです。使ったら戻してください。
            pronunciation: kochira desu. tsukattara modoshite kudasai
            meaning: Here. Return it afterwards.
      notes:
        target: お札も洗っていいんですか？
        pronunciation: osatsu mo aratte ii n desu ka
        audioText: おさつも洗っていいんですか？
        english: Can I wash banknotes too?
        responses:
          - target: 端を少しぬらすだけで十分です。
            pronunciation: hashi o sukoshi nurasu dake de jūbun desu
            audioText: ハシを少しぬらすだけでじゅうぶんです。
            meaning: Just wetting a corner is enough.
          - target: はい、火で乾かさないでくださいね。
            pronunciation: hai, hi de kawakasanaide kudasai ne
            meaning: Yes, but don’t dry them over a flame.
      spend:
        target: 洗ったお金は使ったほうがいいですか？
        pronunciation: aratta okane wa tsukatta hō ga ii desu ka
        english: Should I spend the money I’ve washed?
        responses:
          - target: 有意義に使うと戻ってくると言われます。
            pronunciation: yūigi ni tsukau to modotte kuru to iwaremasu
            meaning: Spend it well and it’s said to come back.
          - target: お財布に残す方もいますよ。
            pronunciation: osaifu ni nokosu kata mo imasu yo
            audioText: お財布に残すかたもいますよ。
            meaning: Some people keep it in their purse.
      snake-day:
        target: 巳の日は混みますか？
        pronunciation: mi no hi wa komimasu ka
        audioText: ミのひは混みますか？
        english: Is it busy on days of the snake?
        responses:
          - target: はい、ご縁日なので並びます。
            pronunciation: hai, goennichi na node narabimasu
            meaning: Yes, they’re our holy days, so there are queues.
          - target: 朝早くなら大丈夫です。
            pronunciation: asa hayaku nara daijōbu desu
            meaning: It’s fine early in the morning.
  meigetsu-in:
    name: Meigetsu-in
    localName: 明月院
    englishName: Hydrangea Temple
    kind: Temple
    scenario: shrine_temple
    position: [35.335, 139.5515]
    matchRadiusM: 100
    note: >-
      Known for blue hydrangeas in June, this temple also has a round window framing its rear garden. Visitors queue to photograph it in
      turn.
    phrases:
      window:
        target: 丸い窓を撮る列はこちらですか？
        pronunciation: marui mado o toru retsu wa kochira desu ka
        english: Is this the queue to photograph the round window?
        responses:
          - target: はい、撮ったら次の方に譲ってください。
            pronunciation: hai, tottara tsugi no kata ni yuzutte kudasai
            audioText: はい、撮ったら次のかたに譲ってください。
            meaning: Yes, then make way for the next person.
          - target: 横から見るだけなら並ばなくていいですよ。
            pronunciation: yoko kara miru dake nara narabanakute ii desu yo
            meaning: There’s no need if you just look from the side.
      rear:
        target: 窓の向こうの庭に入れますか？
        pronunciation: mado no mukō no niwa ni hairemasu ka
        audioText: 窓の向こうの庭にハイれますか？
        english: Can I go into the garden beyond the window?
        responses:
          - target: 花菖蒲と紅葉の時期だけです。
            pronunciation: hanashōbu to kōyō no jiki dake desu
            audioText: ハナショウブとこうようの時期だけです。
            meaning: Only in the iris and autumn leaf seasons.
          - target: 今は別料金で公開中です。
            pronunciation: ima wa betsuryōkin de kōkaichū desu
            meaning: It’s open now, for a separate fee.
      blue:
        isSmallTalk: true
        target: あじさいはなぜ青ばかりなんですか？
        pronunciation: ajisai wa naze ao bakari nan desu ka
        english: Why are the hydrangeas all blue?
        responses:
          - target: ほとんどが同じ日本の品種だからです。
            pronunciation: hotondo ga onaji nihon no hinshu da kara desu
            meaning: Nearly all are one Japanese variety.
          - target: 日ごとに青が深くなりますよ。
            pronunciation: higoto ni ao ga fukaku narimasu yo
            audioText: ひごとに青が深くなりますよ。
            meaning: And the blue deepens by the day.
      rabbits:
        isSmallTalk: true
        target: うさぎの置物が多いのは月にちなんでですか？
        pronunciation: usagi no okimono ga ōi no wa tsuki ni chinande desu ka
        english: Are all the rabbits to do with the moon?
        responses:
          - target: はい、お寺の名前が「明るい月」ですから。
            pronunciation: hai, otera no namae ga akarui tsuki desu kara
            meaning: Yes, the temple’s name means bright moon.
          - target: 日本では月にうさぎがいると言うんです。
            pronunciation: nihon de wa tsuki ni usagi ga iru to iu n desu
            meaning: In Japan we say a rabbit lives in the moon.
  kamakura-station:
    name: Kamakura Station
    localName: 鎌倉駅
    scenario: train_station
    position: [35.319, 139.5504]
    matchRadiusM: 120
    note: >-
      The east exit is for buses and the shrine, and the little Enoden line leaves from the west side. At weekends it can be quicker to walk
      than to queue for it.
    phrases:
      buddha:
        target: 大仏へはどの駅で降りればいいですか？
        pronunciation: daibutsu e wa dono eki de orireba ii desu ka
        english: Which stop is for the Great Buddha?
        responses:
          - target: 三つ目の長谷です。
            pronunciation: mittsume no hase desu
            audioText: 三つ目のハセです。
            meaning: Hase, the third stop.
          - target: 東口からバスなら目の前に着きます。
            pronunciation: higashiguchi kara basu nara me no mae ni tsukimasu
            meaning: The bus from the east exit stops right outside.
      pass:
        target: 江ノ電の一日券「のりおりくん」をください。
        pronunciation: enoden no ichinichiken noriorikun o kudasai
        audioText: エノデンのいちにちけん「のりおりくん」をください。
        english: The Enoden Noriorikun day pass, please.
        responses:
          - target: 券売機で買えます。
            pronunciation: kenbaiki de kaemasu
            meaning: You can get it from the machine.
          - target: 長谷の往復だけなら普通の切符が安いです。
            pronunciation: hase no ōfuku dake nara futsū no kippu ga yasui desu
            audioText: ハセの往復だけなら普通の切符が安いです。
            meaning: If it’s just Hase and back, ordinary tickets are cheaper.
      crossing:
        target: 海が見える踏切はどの駅ですか？
        pronunciation: umi ga mieru fumikiri wa dono eki desu ka
        english: Which station has the level crossing by the sea?
        responses:
          - target: 鎌倉高校前です。
            pronunciation: kamakura kōkō mae desu
            meaning: Kamakura-Kōkō-Mae.
          - target: 二十分ほど先です。車道には出ないでください。
            pronunciation: nijuppun hodo saki desu. shadō ni wa denaide kudasai
            audioText: にじゅっぷんほど先です。車道には出ないでください。
            meaning: About twenty minutes on. Stay off the road.
      komachi:
        target: 小町通りの入口はどこですか？
        pronunciation: komachi dōri no iriguchi wa doko desu ka
        audioText: こまちどおりの入口はどこですか？
        english: Where does Komachi street begin?
        responses:
          - target: 東口の左の赤い鳥居です。
            pronunciation: higashiguchi no hidari no akai torii desu
            meaning: At the red gate left of the east exit.
          - target: こちらは西口なので、地下道をくぐってください。
            pronunciation: kochira wa nishiguchi na node, chikadō o kugutte kudasai
            meaning: This is the west exit, so take the underpass.
  toshimaya:
    name: Toshimaya Honten
    localName: 豊島屋 本店
    kind: Sweet Shop
    scenario: bakery
    position: [35.3205, 139.5528]
    matchRadiusM: 50
    note: >-
      Toshimaya has baked its dove-shaped butter biscuits since the 1890s. Ask for “hato sabure”, and count them with “mai”: “gomai” is
      five. Look over the dove trinkets before you pay, as they are special to this main shop.
    phrases:
      tin:
        target: 鳩サブレーの黄色い缶をください。
        pronunciation: hato saburē no kiiroi kan o kudasai
        audioText: ハトサブレーの黄色い缶をください。
        english: The yellow tin of dove biscuits, please.
        responses:
          - target: 何枚入りになさいますか？
            pronunciation: nanmai iri ni nasaimasu ka
            audioText: なんまい入りになさいますか？
            meaning: How many biscuits would you like in it?
          - target: 小分けの袋はお付けしますか？
            pronunciation: kowake no fukuro wa otsuke shimasu ka
            meaning: Would you like spare gift bags?
      goods:
        target: 本店限定の鳩のグッズはどれですか？
        pronunciation: honten gentei no hato no guzzu wa dore desu ka
        audioText: 本店限定のハトのグッズはどれですか？
        english: Which dove goods are only sold here?
        responses:
          - target: こちらのケースの文房具です。
            pronunciation: kochira no kēsu no bunbōgu desu
            meaning: The stationery in this case.
          - target: キーホルダーは品切れです。
            pronunciation: kīhorudā wa shinagire desu
            meaning: The key rings are out of stock.
      break:
        target: サブレーはスーツケースで割れませんか？
        pronunciation: saburē wa sūtsukēsu de waremasen ka
        english: Will the biscuits break in a suitcase?
        responses:
          - target: 缶入りなら安心です。
            pronunciation: kan’iri nara anshin desu
            meaning: They’re safe in a tin.
          - target: 袋入りは手荷物がおすすめです。
            pronunciation: fukuroiri wa tenimotsu ga osusume desu
            meaning: Carry the bagged ones by hand.
      tiny:
        target: 小さい鳩の落雁もありますか？
        pronunciation: chiisai hato no rakugan mo arimasu ka
        audioText: 小さいハトのらくがんもありますか？
        english: Do you have the tiny pressed-sugar doves too?
        responses:
          - target: 「小鳩豆楽」ですね。こちらです。
            pronunciation: kobato mameraku desu ne. kochira desu
            audioText: 「こばとまめらく」ですね。こちらです。
            meaning: Kobato Mameraku? Here they are.
          - target: はい、豆の粉のお菓子です。
            pronunciation: hai, mame no kona no okashi desu
            meaning: Yes, they’re made with bean flour.
  enoshima-shrine:
    name: Enoshima Shrine
    localName: 江島神社
    kind: Shrine
    scenario: shrine_temple
    position: [35.3004, 139.4796]
    matchRadiusM: 300
    note: >-
      Three shrines to sea goddesses climb the island of Enoshima, linked by steps and paid escalators. Kites snatch food from people’s
      hands, so eat under cover.
    phrases:
      escalator:
        target: エスカーで三つのお宮を全部回れますか？
        pronunciation: esukā de mittsu no omiya o zenbu mawaremasu ka
        english: Do the escalators reach all three shrines?
        responses:
          - target: 奥のお宮へは歩きです。
            pronunciation: oku no omiya e wa aruki desu
            meaning: You walk to the furthest one.
          - target: 上り専用で、帰りは階段です。
            pronunciation: nobori sen’yō de, kaeri wa kaidan desu
            audioText: のぼり専用で、帰りは階段です。
            meaning: They only go up, so it’s steps on the way back.
      benten:
        target: 琵琶を持った弁天様はどこですか？
        pronunciation: biwa o motta benten-sama wa doko desu ka
        audioText: びわを持った弁天様はどこですか？
        english: Where is the Benten statue with the lute?
        responses:
          - target: 隣の八角形のお堂です。
            pronunciation: tonari no hakkakkei no odō desu
            audioText: 隣のハッカッケイのお堂です。
            meaning: In the octagonal hall next door.
          - target: こちらです。拝観料をお願いします。
            pronunciation: kochira desu. haikanryō o onegai shimasu
            meaning: In here. There’s an admission fee.
      caves:
        target: 島の奥の岩屋は開いていますか？
        pronunciation: shima no oku no iwaya wa aite imasu ka
        audioText: 島の奥のイワヤはあいていますか？
        english: Are the caves at the far end of the island open?
        responses:
          - target: はい、ここから三十分ほどです。
            pronunciation: hai, koko kara sanjuppun hodo desu
            audioText: はい、ここからさんじゅっぷんほどです。
            meaning: Yes, about thirty minutes from here.
          - target: 高波で閉鎖中です。
            pronunciation: takanami de heisachū desu
            meaning: They’re closed for high waves.
      ring:
        target: この茅の輪はどうやってくぐるんですか？
        pronunciation: kono chinowa wa dō yatte kuguru n desu ka
        audioText: このちのわはどうやってくぐるんですか？
        english: How do I go through this ring of woven grass?
        responses:
          - target: 一礼して、くぐってからお参りします。
            pronunciation: ichirei shite, kugutte kara omairi shimasu
            meaning: Bow, step through, then pray.
          - target: 横の看板の順にどうぞ。
            pronunciation: yoko no kanban no jun ni dōzo
            meaning: Follow the steps on the sign.
