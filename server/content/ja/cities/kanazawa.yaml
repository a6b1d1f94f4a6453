name: Kanazawa
localName: 金沢
countryCode: JP
position: [36.5613, 136.6562]
radiusKm: 10
venues:
  kenrokuen:
    name: Kenroku-en
    localName: 兼六園
    kind: Garden
    scenario: outdoor_sight
    position: [36.5621, 136.6626]
    matchRadiusM: 300
    note: >-
      The Maeda lords’ garden is counted among Japan’s three finest. From November, cones of rope protect the pines from snow. Come at
      opening time to have the ponds to yourself.
    phrases:
      lantern:
        target: 二本足の灯籠はどこですか？
        pronunciation: nihon’ashi no tōrō wa doko desu ka
        audioText: 二本足のトウロウはどこですか？
        english: Where is the two-legged lantern?
        responses:
          - target: 霞ヶ池のほとりです。
            pronunciation: kasumigaike no hotori desu
            audioText: かすみがいけのほとりです。
            meaning: On the edge of Kasumi pond.
          - target: この坂を上ってすぐです。
            pronunciation: kono saka o nobotte sugu desu
            meaning: Just up this slope.
      ropes:
        target: 松の雪吊りはいつまで見られますか？
        pronunciation: matsu no yukitsuri wa itsu made miraremasu ka
        audioText: 松のゆきつりはいつまで見られますか？
        english: Until when are the snow ropes on the pines?
        responses:
          - target: 三月の中頃までです。
            pronunciation: sangatsu no nakagoro made desu
            meaning: Until about mid-March.
          - target: もう外しました。次は十一月です。
            pronunciation: mō hazushimashita. tsugi wa jūichigatsu desu
            meaning: They’re down now, until November.
      early:
        target: 早朝の無料開園はどの門からですか？
        pronunciation: sōchō no muryō kaien wa dono mon kara desu ka
        english: Which gate is used for the free early opening?
        responses:
          - target: 蓮池門と随身坂です。
            pronunciation: renchimon to zuishinzaka desu
            audioText: れんちもんとずいしんざかです。
            meaning: The Renchi and Zuishinzaka gates.
          - target: ここです。通常の開園前に一度出てください。
            pronunciation: koko desu. tsūjō no kaien mae ni ichido dete kudasai
            meaning: This one. You must leave before normal opening.
      fountain:
        isSmallTalk: true
        target: この噴水はポンプなしで上がるんですか？
        pronunciation: kono funsui wa ponpu nashi de agaru n desu ka
        english: Does this fountain work without a pump?
        responses:
          - target: はい、池との高低差だけです。
            pronunciation: hai, ike to no kōteisa dake desu
            meaning: Yes, just by the drop from the pond.
          - target: ええ、日本で一番古いと言われています。
            pronunciation: ē, nihon de ichiban furui to iwarete imasu
            meaning: Yes, it’s said to be Japan’s oldest.
  kanazawa-castle:
    name: Kanazawa Castle Park
    localName: 金沢城公園
    kind: Castle
    scenario: museum
    position: [36.565, 136.6594]
    matchRadiusM: 300
    note: >-
      The park is free, and a ticket admits you to turrets and a storehouse rebuilt by traditional carpentry. Ask for “Gojukken Nagaya” to
      find the ticketed part, and carry your shoes round in a bag. Leave by the Ishikawa gate for the bridge to Kenroku-en.
    phrases:
      joinery:
        target: 五十間長屋の木組みを見たいです。
        pronunciation: gojikken nagaya no kigumi o mitai desu
        audioText: ごじっけんながやの木組みを見たいです。
        english: I’d like to see the joinery in the long storehouse.
        responses:
          - target: 二階で梁がよく見えます。
            pronunciation: nikai de hari ga yoku miemasu
            audioText: 二階でハリがよく見えます。
            meaning: You can see the beams well upstairs.
          - target: 触れる模型もありますよ。
            pronunciation: sawareru mokei mo arimasu yo
            audioText: さわれる模型もありますよ。
            meaning: There are models you can handle too.
      garden:
        target: 玉泉院丸庭園は今夜ライトアップされますか？
        pronunciation: gyokusen’inmaru teien wa kon’ya raitoappu saremasu ka
        audioText: ぎょくせんいんまる庭園は今夜ライトアップされますか？
        english: Is the Gyokusen’inmaru garden lit up tonight?
        responses:
          - target: はい、日没からです。
            pronunciation: hai, nichibotsu kara desu
            meaning: Yes, from sunset.
          - target: 今夜はありません。週末にどうぞ。
            pronunciation: kon’ya wa arimasen. shūmatsu ni dōzo
            meaning: Not tonight. Come at the weekend.
      roof:
        isSmallTalk: true
        target: 屋根が白いのはなぜですか？
        pronunciation: yane ga shiroi no wa naze desu ka
        english: Why are the roofs white?
        responses:
          - target: 鉛の瓦だからです。
            pronunciation: namari no kawara da kara desu
            meaning: The tiles are made of lead.
          - target: 雪ではなく、鉛が白くなった色です。
            pronunciation: yuki de wa naku, namari ga shiroku natta iro desu
            meaning: It isn’t snow, but weathered lead.
      keep:
        isSmallTalk: true
        target: 金沢城に天守閣はないんですか？
        pronunciation: kanazawajō ni tenshukaku wa nai n desu ka
        english: Doesn’t Kanazawa Castle have a keep?
        responses:
          - target: 四百年前に落雷で焼けました。
            pronunciation: yonhyakunen mae ni rakurai de yakemashita
            meaning: Lightning burnt it down four centuries ago.
          - target: はい、代わりに櫓に登れます。
            pronunciation: hai, kawari ni yagura ni noboremasu
            audioText: はい、代わりにやぐらに登れます。
            meaning: It has none, but you can climb a turret.
  omicho-market:
    name: Ōmichō Market
    localName: 近江町市場
    kind: Market
    scenario: market
    position: [36.5716, 136.6562]
    matchRadiusM: 120
    note: >-
      Kanazawa’s market has traded for three centuries and is known for crab, sweet prawns and seafood bowls. Eat at the stall or in a rest
      area, and do not handle the fish.
    phrases:
      crab:
        target: 香箱がには今ありますか？
        pronunciation: kōbakogani wa ima arimasu ka
        audioText: こうばこがには今ありますか？
        english: Is the female snow crab in now?
        responses:
          - target: あるよ。卵がたっぷり。
            pronunciation: aru yo. tamago ga tappuri
            meaning: Yes, and full of roe.
          - target: 十一月と十二月だけなんです。
            pronunciation: jūichigatsu to jūnigatsu dake nan desu
            meaning: It’s only in November and December.
      nodoguro:
        target: のどぐろのあぶりを握ってください。
        pronunciation: nodoguro no aburi o nigitte kudasai
        english: Seared blackthroat seaperch sushi, please.
        responses:
          - target: 塩でどうぞ。脂がすごいですよ。
            pronunciation: shio de dōzo. abura ga sugoi desu yo
            meaning: Have it with salt. It’s wonderfully rich.
          - target: 一貫八百円ですが、いいですか？
            pronunciation: ikkan happyaku en desu ga, ii desu ka
            audioText: いっかん八百円ですが、いいですか？
            meaning: It’s 800 yen a piece. Is that all right?
      prawns:
        target: 甘えびとガスえびを食べ比べたいです。
        pronunciation: amaebi to gasuebi o tabekurabetai desu
        english: I’d like to compare sweet prawn and gasu prawn.
        responses:
          - target: ガスえびは地元でしか食べられないよ。
            pronunciation: gasuebi wa jimoto de shika taberarenai yo
            meaning: You can only get gasu prawns locally.
          - target: 今日は甘えびだけです。
            pronunciation: kyō wa amaebi dake desu
            meaning: Only sweet prawns today.
      tag:
        isSmallTalk: true
        target: かにの青いタグは何ですか？
        pronunciation: kani no aoi tagu wa nan desu ka
        audioText: かにの青いタグはなんですか？
        english: What’s the blue tag on the crab?
        responses:
          - target: 石川県で水揚げされた印です。
            pronunciation: ishikawaken de mizuage sareta shirushi desu
            audioText: 石川県で水揚げされたしるしです。
            meaning: It shows it was landed in Ishikawa.
          - target: 加能がにの証明だよ。
            pronunciation: kanōgani no shōmei da yo
            audioText: かのうがにの証明だよ。
            meaning: It certifies a Kanō crab.
  higashi-chaya:
    name: Higashi Chaya District
    localName: ひがし茶屋街
    kind: Historic District
    scenario: outdoor_sight
    position: [36.5726, 136.6666]
    matchRadiusM: 130
    note: >-
      These latticed teahouses date from 1820, and geisha still entertain in some. Most are now cafés and craft shops. Eating while walking
      is not allowed.
    phrases:
      gold-ice:
        target: 金箔ソフトクリームはどこで食べられますか？
        pronunciation: kinpaku sofuto kurīmu wa doko de taberaremasu ka
        audioText: キンパクソフトクリームはどこで食べられますか？
        english: Where can I have the gold leaf ice cream?
        responses:
          - target: 通りの入口のお店です。
            pronunciation: tōri no iriguchi no omise desu
            meaning: At the shop at the start of the street.
          - target: うちで出しています。店内でどうぞ。
            pronunciation: uchi de dashite imasu. tennai de dōzo
            meaning: We serve it. Please eat inside.
      geisha:
        target: 芸妓さんの踊りを見る機会はありますか？
        pronunciation: geigi-san no odori o miru kikai wa arimasu ka
        audioText: げいぎさんの踊りを見る機会はありますか？
        english: Is there a chance to see geisha dance?
        responses:
          - target: 観光客向けの公演を予約できます。
            pronunciation: kankōkyaku muke no kōen o yoyaku dekimasu
            meaning: You can book a performance for visitors.
          - target: お座敷は紹介がないと入れません。
            pronunciation: ozashiki wa shōkai ga nai to hairemasen
            audioText: お座敷は紹介がないとハイれません。
            meaning: Private parties need an introduction.
      gilding:
        target: お箸に金箔を貼る体験をしたいです。
        pronunciation: ohashi ni kinpaku o haru taiken o shitai desu
        audioText: お箸にキンパクを貼る体験をしたいです。
        english: I’d like to try gilding chopsticks.
        responses:
          - target: 一時間ほどで、今日持ち帰れます。
            pronunciation: ichijikan hodo de, kyō mochikaeremasu
            meaning: It takes about an hour, and you take them today.
          - target: 次の回は三時です。
            pronunciation: tsugi no kai wa sanji desu
            meaning: The next session is at three.
      corn:
        isSmallTalk: true
        target: 軒先のとうもろこしは何ですか？
        pronunciation: nokisaki no tōmorokoshi wa nan desu ka
        audioText: 軒先のとうもろこしはなんですか？
        english: What’s the corn under the eaves for?
        responses:
          - target: 魔よけです。
            pronunciation: mayoke desu
            meaning: It wards off evil.
          - target: 近くのお寺でいただく縁起物です。
            pronunciation: chikaku no otera de itadaku engimono desu
            meaning: It’s a lucky charm from a nearby temple.
  shima:
    name: Ochaya Shima
    localName: 志摩
    kind: Teahouse
    scenario: museum
    position: [36.5726, 136.6664]
    matchRadiusM: 30
    note: >-
      This geisha teahouse of 1820 is preserved unaltered. Bags go in a locker to protect the lacquer and walls, and large cameras are not
      allowed.
    phrases:
      matcha:
        target: 奥の茶室でお抹茶も頼めますか？
        pronunciation: oku no chashitsu de omatcha mo tanomemasu ka
        english: Can I have matcha in the tea room at the back?
        responses:
          - target: はい、生菓子付きです。
            pronunciation: hai, namagashi tsuki desu
            audioText: はい、なまがし付きです。
            meaning: Yes, with a fresh sweet.
          - target: 見学のあとにお声がけください。
            pronunciation: kengaku no ato ni okoegake kudasai
            meaning: Let us know after you’ve looked round.
      combs:
        target: 芸妓さんのかんざしは展示されていますか？
        pronunciation: geigi-san no kanzashi wa tenji sarete imasu ka
        audioText: げいぎさんのかんざしは展示されていますか？
        english: Are the geishas’ hairpins on display?
        responses:
          - target: 一階のケースにございます。
            pronunciation: ikkai no kēsu ni gozaimasu
            meaning: In the cases downstairs.
          - target: はい、三味線や太鼓は二階です。
            pronunciation: hai, shamisen ya taiko wa nikai desu
            meaning: Yes, and the shamisen and drums are upstairs.
      guest-seat:
        isSmallTalk: true
        target: お客さんはどこに座ったんですか？
        pronunciation: okyakusan wa doko ni suwatta n desu ka
        english: Where did the guests sit?
        responses:
          - target: 床の間を背にして座りました。
            pronunciation: tokonoma o se ni shite suwarimashita
            audioText: とこのまを背にして座りました。
            meaning: With their backs to the alcove.
          - target: こちらです。隣の部屋が舞台になります。
            pronunciation: kochira desu. tonari no heya ga butai ni narimasu
            meaning: Here. The next room became the stage.
      red-walls:
        isSmallTalk: true
        target: 壁が赤いのはお茶屋だからですか？
        pronunciation: kabe ga akai no wa ochaya da kara desu ka
        english: Are the walls red because it’s a teahouse?
        responses:
          - target: はい、華やかに見せる紅殻の色です。
            pronunciation: hai, hanayaka ni miseru bengara no iro desu
            audioText: はい、華やかに見せるべんがらの色です。
            meaning: Yes, it’s red ochre, for a festive look.
          - target: 金沢ではお座敷によく使います。
            pronunciation: kanazawa de wa ozashiki ni yoku tsukaimasu
            meaning: It’s common in Kanazawa reception rooms.
  nomura-house:
    name: Nomura Samurai House
    localName: 武家屋敷跡 野村家
    kind: Historic House
    scenario: museum
    position: [36.5642, 136.65]
    matchRadiusM: 50
    note: >-
      This house in the Nagamachi samurai quarter has a small, much-admired garden whose stream runs right up to the veranda. Shoes come off
      at the door.
    phrases:
      tea-upstairs:
        target: 二階の茶室でお抹茶をいただけますか？
        pronunciation: nikai no chashitsu de omatcha o itadakemasu ka
        english: Can I have matcha in the tea room upstairs?
        responses:
          - target: はい、お茶代は別になります。
            pronunciation: hai, ochadai wa betsu ni narimasu
            meaning: Yes, the tea is charged separately.
          - target: 今は満席なので、少しお待ちください。
            pronunciation: ima wa manseki na node, sukoshi omachi kudasai
            meaning: It’s full just now, so please wait a little.
      armour:
        isSmallTalk: true
        target: 玄関の鎧は戦で使われたものですか？
        pronunciation: genkan no yoroi wa ikusa de tsukawareta mono desu ka
        audioText: 玄関のヨロイはいくさで使われたものですか？
        english: Was the armour in the hall worn in battle?
        responses:
          - target: はい、初代が着たと伝わっています。
            pronunciation: hai, shodai ga kita to tsutawatte imasu
            meaning: Yes, it’s said the first head of the family wore it.
          - target: 四百年以上前の戦のものです。
            pronunciation: yonhyakunen ijō mae no ikusa no mono desu
            audioText: 四百年以上前のいくさのものです。
            meaning: It’s from a battle over four hundred years ago.
      water:
        isSmallTalk: true
        target: 庭の水はどこから引いていますか？
        pronunciation: niwa no mizu wa doko kara hiite imasu ka
        english: Where does the garden’s water come from?
        responses:
          - target: 表の用水からです。
            pronunciation: omote no yōsui kara desu
            audioText: おもての用水からです。
            meaning: From the canal outside.
          - target: もとは犀川の水です。
            pronunciation: moto wa saigawa no mizu desu
            audioText: もとはサイガワの水です。
            meaning: Originally from the Sai river.
      straw:
        isSmallTalk: true
        target: 外の土塀にわらを掛けるのはなぜですか？
        pronunciation: soto no dobei ni wara o kakeru no wa naze desu ka
        english: Why are the earthen walls outside covered in straw?
        responses:
          - target: 雪から守るためです。
            pronunciation: yuki kara mamoru tame desu
            meaning: To protect them from snow.
          - target: こも掛けといって、冬だけです。
            pronunciation: komokake to itte, fuyu dake desu
            meaning: It’s called komokake, and is only for winter.
      letter:
        isSmallTalk: true
        target: この古い手紙には何が書いてありますか？
        pronunciation: kono furui tegami ni wa nani ga kaite arimasu ka
        audioText: この古い手紙にはなにが書いてありますか？
        english: What does this old letter say?
        responses:
          - target: 手柄をたたえる感謝状です。
            pronunciation: tegara o tataeru kanshajō desu
            meaning: It’s a letter of thanks for valour.
          - target: 横に英語の訳がございます。
            pronunciation: yoko ni eigo no yaku ga gozaimasu
            audioText: 横に英語のやくがございます。
            meaning: There’s an English translation beside it.
  myoryu-ji:
    name: Myōryū-ji
    localName: 妙立寺
    englishName: Ninja Temple
    kind: Temple
    scenario: shrine_temple
    position: [36.5554, 136.649]
    matchRadiusM: 50
    note: >-
      Nicknamed the Ninja Temple, this outpost of the Maeda lords is full of hidden stairs and traps. Visits are by booked tour in Japanese,
      and children below school age are not admitted.
    phrases:
      tour:
        target: 忍者寺の拝観を予約したいです。
        pronunciation: ninjadera no haikan o yoyaku shitai desu
        audioText: にんじゃでらの拝観を予約したいです。
        english: I’d like to book the Ninja Temple tour.
        responses:
          - target: 一時の回でしたら空いています。
            pronunciation: ichiji no kai deshitara aite imasu
            audioText: 一時の回でしたらあいています。
            meaning: There’s room at one o’clock.
          - target: 小さいお子様はいらっしゃいますか？
            pronunciation: chiisai okosama wa irasshaimasu ka
            meaning: Are there any small children with you?
      booklet:
        target: 案内の間、英語の冊子を借りられますか？
        pronunciation: annai no aida, eigo no sasshi o kariraremasu ka
        audioText: 案内のあいだ、英語の冊子を借りられますか？
        english: Can I borrow an English booklet for the tour?
        responses:
          - target: はい、番号順にご覧ください。
            pronunciation: hai, bangōjun ni goran kudasai
            meaning: Yes, follow it by the numbers.
          - target: どうぞ。途中の通訳はご遠慮ください。
            pronunciation: dōzo. tochū no tsūyaku wa goenryo kudasai
            meaning: Here. Please don’t interpret aloud on the way.
      ninja:
        isSmallTalk: true
        target: 本当に忍者がいたんですか？
        pronunciation: hontō ni ninja ga ita n desu ka
        english: Were there really ninja here?
        responses:
          - target: いいえ、仕掛けが多いのでそう呼ばれます。
            pronunciation: iie, shikake ga ōi node sō yobaremasu
            meaning: No, the name comes from all the tricks.
          - target: 忍者ではなく、お城を守る砦でした。
            pronunciation: ninja de wa naku, oshiro o mamoru toride deshita
            audioText: 忍者ではなく、お城を守るとりででした。
            meaning: No, it was a fort to guard the castle.
      well:
        isSmallTalk: true
        target: 井戸はお城までつながっているんですか？
        pronunciation: ido wa oshiro made tsunagatte iru n desu ka
        english: Does the well lead to the castle?
        responses:
          - target: そういう言い伝えがあります。
            pronunciation: sō iu iitsutae ga arimasu
            meaning: So the story goes.
          - target: 確かめた人はいないんです。
            pronunciation: tashikameta hito wa inai n desu
            meaning: Nobody has ever checked.
  oyama-shrine:
    name: Oyama Shrine
    localName: 尾山神社
    kind: Shrine
    scenario: shrine_temple
    position: [36.566, 136.6554]
    matchRadiusM: 100
    note: >-
      The shrine honours Maeda Toshiie, first lord of Kaga, and his wife Matsu. Bow before passing under its 1875 gate, and come near dusk
      to see the coloured glass lit. Ask at the office for a “goshuin” seal after you have prayed.
    phrases:
      bridge:
        target: 裏からお城へ渡れますか？
        pronunciation: ura kara oshiro e wataremasu ka
        english: Can I cross to the castle from the back?
        responses:
          - target: 鼠多門の橋でつながっています。
            pronunciation: nezumitamon no hashi de tsunagatte imasu
            audioText: ねずみたもんの橋でつながっています。
            meaning: The Nezumita gate bridge links them.
          - target: はい、庭園の横を抜けてください。
            pronunciation: hai, teien no yoko o nukete kudasai
            meaning: Yes, go past the garden.
      glass:
        target: 門のステンドグラスは夜に光りますか？
        pronunciation: mon no sutendo gurasu wa yoru ni hikarimasu ka
        english: Does the gate’s stained glass glow at night?
        responses:
          - target: はい、日没から明かりが入ります。
            pronunciation: hai, nichibotsu kara akari ga hairimasu
            meaning: Yes, it’s lit from sunset.
          - target: ええ、昔は船の目印だったそうです。
            pronunciation: ē, mukashi wa fune no mejirushi datta sō desu
            meaning: Yes. They say it once guided ships.
      helmet:
        target: 金色の兜はどこにありますか？
        pronunciation: kin’iro no kabuto wa doko ni arimasu ka
        audioText: きんいろのカブトはどこにありますか？
        english: Where is the golden helmet?
        responses:
          - target: 拝殿の手前の像です。
            pronunciation: haiden no temae no zō desu
            meaning: It’s the monument in front of the hall.
          - target: あちらです。なまずの尾の形ですよ。
            pronunciation: achira desu. namazu no o no katachi desu yo
            meaning: Over there. It’s shaped like a catfish’s tail.
      seal:
        target: 御朱印はどちらでいただけますか？
        pronunciation: goshuin wa dochira de itadakemasu ka
        audioText: ごしゅいんはどちらでいただけますか？
        english: Where can I receive the shrine’s seal?
        responses:
          - target: あちらのガラス張りの建物です。
            pronunciation: achira no garasubari no tatemono desu
            meaning: In the glass building over there.
          - target: すみません、受付はもう終わりました。
            pronunciation: sumimasen, uketsuke wa mō owarimashita
            meaning: Sorry, the counter has already closed.
      statue:
        isSmallTalk: true
        target: 馬に乗った像の背中の袋は何ですか？
        pronunciation: uma ni notta zō no senaka no fukuro wa nan desu ka
        audioText: 馬に乗った像の背中の袋はなんですか？
        english: What’s the bag on the horseman’s back?
        responses:
          - target: 矢を防ぐ母衣です。
            pronunciation: ya o fusegu horo desu
            audioText: 矢を防ぐほろです。
            meaning: A billowing cloak to stop arrows.
          - target: 精鋭の武士の印でした。
            pronunciation: seiei no bushi no shirushi deshita
            audioText: 精鋭の武士のしるしでした。
            meaning: It was the mark of an elite warrior.
  dt-suzuki-museum:
    name: D. T. Suzuki Museum
    localName: 鈴木大拙館
    scenario: museum
    position: [36.5577, 136.661]
    matchRadiusM: 60
    note: >-
      Yoshio Taniguchi designed this spare building in honour of the philosopher who introduced Zen to the West. There is little to look at,
      on purpose; sit by the water in silence.
    phrases:
      sit:
        target: 思索空間で座禅をしてもいいですか？
        pronunciation: shisaku kūkan de zazen o shite mo ii desu ka
        english: May I meditate in the contemplation space?
        responses:
          - target: 畳の腰掛けでご自由にどうぞ。
            pronunciation: tatami no koshikake de gojiyū ni dōzo
            meaning: Feel free, on the tatami benches.
          - target: はい、時間の制限はありません。
            pronunciation: hai, jikan no seigen wa arimasen
            meaning: Yes, there’s no time limit.
      books:
        target: 大拙の英語の本は読めますか？
        pronunciation: daisetsu no eigo no hon wa yomemasu ka
        audioText: だいせつの英語の本は読めますか？
        english: Can I read Suzuki’s books in English?
        responses:
          - target: 学習空間にございます。
            pronunciation: gakushū kūkan ni gozaimasu
            meaning: They’re in the study room.
          - target: はい、館内でご覧ください。
            pronunciation: hai, kannai de goran kudasai
            meaning: Yes, within the building.
      ripple:
        isSmallTalk: true
        target: 水鏡の庭の波紋はわざとですか？
        pronunciation: mizukagami no niwa no hamon wa wazato desu ka
        audioText: みずかがみの庭の波紋はわざとですか？
        english: Are the ripples in the water garden deliberate?
        responses:
          - target: はい、数分おきに起こります。
            pronunciation: hai, sūfun oki ni okorimasu
            meaning: Yes, one comes every few minutes.
          - target: ええ、消えるまで眺めてみてください。
            pronunciation: ē, kieru made nagamete mite kudasai
            meaning: Yes. Try watching until it fades.
      labels:
        isSmallTalk: true
        target: 展示に説明がないのはなぜですか？
        pronunciation: tenji ni setsumei ga nai no wa naze desu ka
        english: Why do the exhibits have no labels?
        responses:
          - target: まずご自身で感じていただくためです。
            pronunciation: mazu gojishin de kanjite itadaku tame desu
            meaning: So that you respond to them yourself first.
          - target: 解説の紙はお持ち帰りいただけます。
            pronunciation: kaisetsu no kami wa omochikaeri itadakemasu
            meaning: There are notes that you can take away.
  kanazawa-station:
    name: Kanazawa Station
    localName: 金沢駅
    scenario: train_station
    position: [36.5781, 136.6481]
    matchRadiusM: 200
    note: >-
      The east exit opens under a glass dome and a great wooden gate shaped like hand drums. The loop buses leave from this side, so ask for
      the “shūyū basu”. Check whether it is the right or left loop, as they reach the sights in opposite orders.
    phrases:
      loop:
        target: ひがし茶屋街へは右回りのバスですか？
        pronunciation: higashi chayagai e wa migimawari no basu desu ka
        audioText: ひがしチャヤガイへは右回りのバスですか？
        english: Is it the clockwise loop bus for Higashi Chaya?
        responses:
          - target: はい、橋場町で降りてください。
            pronunciation: hai, hashibachō de orite kudasai
            audioText: はい、ハシバチョウで降りてください。
            meaning: Yes, get off at Hashibachō.
          - target: はい、左回りだと遠回りです。
            pronunciation: hai, hidarimawari da to tōmawari desu
            meaning: Yes, the other way is much longer.
      gate:
        target: 鼓門はどちらの出口ですか？
        pronunciation: tsuzumimon wa dochira no deguchi desu ka
        audioText: ツヅミモンはどちらの出口ですか？
        english: Which exit has the drum gate?
        responses:
          - target: 東の兼六園口です。
            pronunciation: higashi no kenrokuenguchi desu
            audioText: 東のけんろくえんぐちです。
            meaning: The east, or Kenroku-en, exit.
          - target: 改札を出て右です。
            pronunciation: kaisatsu o dete migi desu
            meaning: Turn right after the gates.
      tsuruga:
        target: 京都へは敦賀で乗り換えですか？
        pronunciation: kyōto e wa tsuruga de norikae desu ka
        audioText: 京都へはツルガで乗り換えですか？
        english: Do I change at Tsuruga for Kyoto?
        responses:
          - target: はい、サンダーバードに乗り換えです。
            pronunciation: hai, sandābādo ni norikae desu
            meaning: Yes, to the Thunderbird.
          - target: はい、下の階へ移動します。
            pronunciation: hai, shita no kai e idō shimasu
            meaning: Yes, you go down to the lower level.
      shirakawago:
        target: 白川郷へのバスは西口からですか？
        pronunciation: shirakawagō e no basu wa nishiguchi kara desu ka
        audioText: シラカワゴウへのバスは西口からですか？
        english: Does the Shirakawa-gō bus leave from the west exit?
        responses:
          - target: はい、予約制です。
            pronunciation: hai, yoyakusei desu
            meaning: Yes, and it needs booking.
          - target: はい、ただ午前の便は満席です。
            pronunciation: hai, tada gozen no bin wa manseki desu
            meaning: Yes, but the morning ones are full.
  morihachi:
    name: Morihachi Honten
    localName: 森八 本店
    kind: Sweet Shop
    scenario: bakery
    position: [36.5695, 136.6636]
    matchRadiusM: 60
    note: >-
      Confectioner to the Maeda lords since 1625, Morihachi makes one of Japan’s most celebrated dry sweets. Ask for it by name,
      “Chōseiden”, and let it melt on the tongue with tea. Speak to the counter before going up to the collection of carved moulds.
    phrases:
      choseiden:
        target: 長生殿の小さい箱をください。
        pronunciation: chōseiden no chiisai hako o kudasai
        audioText: ちょうせいでんの小さい箱をください。
        english: A small box of Chōseiden, please.
        responses:
          - target: 紅白で入っております。
            pronunciation: kōhaku de haitte orimasu
            meaning: It has both red and white.
          - target: 割れやすいのでお気をつけください。
            pronunciation: wareyasui node oki o tsuke kudasai
            meaning: Take care, as they break easily.
      moulds:
        target: お菓子の木型の美術館は二階ですか？
        pronunciation: okashi no kigata no bijutsukan wa nikai desu ka
        english: Is the sweet mould museum upstairs?
        responses:
          - target: はい、千点以上ございます。
            pronunciation: hai, senten ijō gozaimasu
            meaning: Yes, there are over a thousand.
          - target: はい、入館料はこちらで承ります。
            pronunciation: hai, nyūkanryō wa kochira de uketamawarimasu
            meaning: Yes, you pay for entry here.
      workshop:
        target: 落雁作りの体験はできますか？
        pronunciation: rakuganzukuri no taiken wa dekimasu ka
        audioText: らくがん作りの体験はできますか？
        english: Can I try making pressed sugar sweets?
        responses:
          - target: ご予約制で、四十分ほどです。
            pronunciation: goyoyakusei de, yonjuppun hodo desu
            audioText: ご予約制で、よんじゅっぷんほどです。
            meaning: By booking. It takes about forty minutes.
          - target: 本日の回は終了しました。
            pronunciation: honjitsu no kai wa shūryō shimashita
            meaning: Today’s sessions are over.
      tea:
        target: このお菓子には加賀棒茶が合いますか？
        pronunciation: kono okashi ni wa kaga bōcha ga aimasu ka
        audioText: このお菓子には加賀ぼうちゃが合いますか？
        english: Does this sweet go with Kaga twig tea?
        responses:
          - target: 香ばしくてよく合います。
            pronunciation: kōbashikute yoku aimasu
            meaning: Yes, its toasty flavour suits it well.
          - target: こちらはお抹茶がおすすめです。
            pronunciation: kochira wa omatcha ga osusume desu
            meaning: We’d suggest matcha with this one.
  grill-otsuka:
    name: Grill Ōtsuka
    localName: グリルオーツカ
    scenario: restaurant
    position: [36.562, 136.6519]
    matchRadiusM: 50
    note: >-
      This family diner of 1957 is the best-known place for Hanton rice, Kanazawa’s omelette rice topped with fried fish and tartare sauce.
      Order “Hanton raisu”, adding “sukuname de” for a smaller helping, as portions are very large. Wait outside until you are called.
    phrases:
      hanton:
        target: ハントンライスを小でお願いします。
        pronunciation: hanton raisu o shō de onegai shimasu
        audioText: ハントンライスをしょうでお願いします。
        english: A small Hanton rice, please.
        responses:
          - target: 小でも十分な量ですよ。
            pronunciation: shō de mo jūbun na ryō desu yo
            audioText: しょうでもじゅうぶんな量ですよ。
            meaning: Even the small is plenty.
          - target: スープはお付けしますか？
            pronunciation: sūpu wa otsuke shimasu ka
            meaning: Would you like soup with it?
      fish:
        target: 上のフライは何の魚ですか？
        pronunciation: ue no furai wa nan no sakana desu ka
        audioText: 上のフライはなんの魚ですか？
        english: What’s the fried fish on top?
        responses:
          - target: カジキです。
            pronunciation: kajiki desu
            meaning: Marlin.
          - target: カジキと小えびです。
            pronunciation: kajiki to koebi desu
            audioText: カジキとこえびです。
            meaning: Marlin and small prawns.
      tartare:
        target: タルタルソースは別添えにできますか？
        pronunciation: tarutaru sōsu wa betsuzoe ni dekimasu ka
        audioText: タルタルソースはベツゾエにできますか？
        english: Can I have the tartare sauce on the side?
        responses:
          - target: はい、小皿でお出しします。
            pronunciation: hai, kozara de odashi shimasu
            meaning: Yes, in a little dish.
          - target: ケチャップはかけてよろしいですか？
            pronunciation: kechappu wa kakete yoroshii desu ka
            meaning: Is the ketchup all right on top?
      name:
        isSmallTalk: true
        target: ハントンとはどういう意味ですか？
        pronunciation: hanton to wa dō iu imi desu ka
        english: What does Hanton mean?
        responses:
          - target: ハンガリーと、フランス語のまぐろだそうです。
            pronunciation: hangarī to, furansugo no maguro da sō desu
            meaning: Hungary plus the French for tuna, they say.
          - target: 金沢だけの呼び名なんですよ。
            pronunciation: kanazawa dake no yobina nan desu yo
            meaning: It’s a name used only in Kanazawa.
