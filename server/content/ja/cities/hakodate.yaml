name: Hakodate
localName: 函館
countryCode: JP
position: [41.7737, 140.7265]
radiusKm: 14
venues:
  morning-market:
    name: Hakodate Morning Market
    localName: 函館朝市
    kind: Market
    scenario: market
    position: [41.7724, 140.7255]
    matchRadiusM: 110
    note: >-
      About 250 stalls and seafood-bowl diners crowd beside the station from dawn until early afternoon. Sellers are persistent, and a
      smiling “kekkō desu” is enough.
    phrases:
      tomoe:
        target: うに、いくら、ほたての三色丼をください。
        pronunciation: uni, ikura, hotate no sanshokudon o kudasai
        audioText: うに、いくら、ほたてのさんしょくどんをください。
        english: The urchin, salmon roe and scallop bowl, please.
        responses:
          - target: ミニもできますよ。
            pronunciation: mini mo dekimasu yo
            meaning: We do a mini one too.
          - target: 味噌汁が付きます。
            pronunciation: misoshiru ga tsukimasu
            meaning: It comes with miso soup.
      squid:
        target: いか釣りをやってみたいです。
        pronunciation: ikatsuri o yatte mitai desu
        english: I’d like to try catching a squid.
        responses:
          - target: 耳に針を引っかけてね。水を吹くよ。
            pronunciation: mimi ni hari o hikkakete ne. mizu o fuku yo
            meaning: Hook it by the fin. It’ll squirt.
          - target: 今日はしけで入荷がないんです。
            pronunciation: kyō wa shike de nyūka ga nai n desu
            audioText: 今日はシケで入荷がないんです。
            meaning: None came in today, with the rough sea.
      moving:
        target: 足がまだ動いていますが、食べられますか？
        pronunciation: ashi ga mada ugoite imasu ga, taberaremasu ka
        english: The legs are still moving. Can I eat them?
        responses:
          - target: 新鮮な証拠だよ。よくかんでね。
            pronunciation: shinsen na shōko da yo. yoku kande ne
            meaning: It shows it’s fresh. Chew well.
          - target: 苦手なら焼きましょうか？
            pronunciation: nigate nara yakimashō ka
            meaning: Shall I grill them if you’d rather?
      kelp:
        target: がごめ昆布はどうやって使うんですか？
        pronunciation: gagome konbu wa dō yatte tsukau n desu ka
        english: How do I use gagome kelp?
        responses:
          - target: 味噌汁に入れると、とろっとするよ。
            pronunciation: misoshiru ni ireru to, torotto suru yo
            meaning: Put it in miso soup and it turns silky.
          - target: 水で戻して、ご飯にかけてね。
            pronunciation: mizu de modoshite, gohan ni kakete ne
            meaning: Soak it and put it on rice.
  mount-hakodate-ropeway:
    name: Mount Hakodate Ropeway
    localName: 函館山ロープウェイ
    kind: Cable Car
    scenario: boat_cable_car
    position: [41.7609, 140.7142]
    matchRadiusM: 100
    note: >-
      A three-minute ride reaches the famous view of the city pinched between two seas. Crowds peak at sunset, and the line closes for
      maintenance for a spell each autumn.
    phrases:
      cloud:
        target: 函館山の上は今、雲の中ですか？
        pronunciation: hakodateyama no ue wa ima, kumo no naka desu ka
        audioText: ハコダテヤマの上は今、雲の中ですか？
        english: Is the top of Mount Hakodate in cloud now?
        responses:
          - target: はい、夜景は見えていません。
            pronunciation: hai, yakei wa miete imasen
            meaning: Yes, there’s no view.
          - target: 晴れています。両側の海まで見えますよ。
            pronunciation: harete imasu. ryōgawa no umi made miemasu yo
            meaning: It’s clear. You can see the sea on both sides.
      side:
        target: ゴンドラのどちら側に立てば街が見えますか？
        pronunciation: gondora no dochiragawa ni tateba machi ga miemasu ka
        english: Where should I stand in the car to see the city?
        responses:
          - target: 後ろ側の窓です。
            pronunciation: ushirogawa no mado desu
            meaning: At the rear window.
          - target: 山と反対側です。混んだらお詰めください。
            pronunciation: yama to hantaigawa desu. kondara otsume kudasai
            meaning: Away from the mountain. Move up if it fills.
      bus-down:
        target: 帰りは登山バスでも下りられますか？
        pronunciation: kaeri wa tozan basu de mo oriraremasu ka
        english: Can I come down by the mountain bus instead?
        responses:
          - target: はい、では片道券ですね。
            pronunciation: hai, dewa katamichiken desu ne
            meaning: Yes, so you’ll want a single.
          - target: 冬は道路が閉鎖されています。
            pronunciation: fuyu wa dōro ga heisa sarete imasu
            meaning: The road is closed in winter.
      quieter:
        answerInput: time
        target: 夜の展望台がすいてくるのは何時頃ですか？
        pronunciation: yoru no tenbōdai ga suite kuru no wa nanji goro desu ka
        audioText: 夜の展望台がすいてくるのはなんじごろですか？
        english: When do the night-view crowds thin out?
        responses:
          - target: 八時を過ぎると落ち着きます。
            pronunciation: hachiji o sugiru to ochitsukimasu
            meaning: It calms down after eight.
          - target: 日没の二時間後くらいです。
            pronunciation: nichibotsu no nijikango kurai desu
            meaning: About two hours after sunset.
  goryokaku-tower:
    name: Goryōkaku Tower
    localName: 五稜郭タワー
    kind: Tower
    scenario: attraction
    position: [41.7947, 140.754]
    matchRadiusM: 70
    note: >-
      The star shape of Japan’s first Western-style fort can be appreciated only from this deck. Buy your ticket on the ground floor and let
      the attendant direct you to the lift. Come up before walking the fort, and look at the models of the 1869 battle to get your bearings.
    phrases:
      star:
        target: 星の形が全部見えるのはどの窓ですか？
        pronunciation: hoshi no katachi ga zenbu mieru no wa dono mado desu ka
        english: Which window shows the whole star?
        responses:
          - target: エレベーターを降りて北東側です。
            pronunciation: erebētā o orite hokutōgawa desu
            meaning: The north-east side as you leave the lift.
          - target: 上の階のほうがよく見えます。
            pronunciation: ue no kai no hō ga yoku miemasu
            meaning: It’s better from the upper deck.
      hijikata:
        target: 土方歳三の像はどこですか？
        pronunciation: hijikata toshizō no zō wa doko desu ka
        audioText: ひじかたとしぞうの像はどこですか？
        english: Where is the statue of Hijikata Toshizō?
        responses:
          - target: 座った像は展望台にあります。
            pronunciation: suwatta zō wa tenbōdai ni arimasu
            meaning: The seated one is on the deck.
          - target: 一階にも立った像がありますよ。
            pronunciation: ikkai ni mo tatta zō ga arimasu yo
            meaning: There’s a standing one on the ground floor too.
      winter:
        target: 冬はお堀が光るんですか？
        pronunciation: fuyu wa ohori ga hikaru n desu ka
        english: Is the moat lit up in winter?
        responses:
          - target: はい、日没から星の形に光ります。
            pronunciation: hai, nichibotsu kara hoshi no katachi ni hikarimasu
            meaning: Yes, the star lights up from sunset.
          - target: ええ、二月の末までです。
            pronunciation: ē, nigatsu no sue made desu
            meaning: Yes, until the end of February.
      why:
        isSmallTalk: true
        target: なぜ星の形に造ったんですか？
        pronunciation: naze hoshi no katachi ni tsukutta n desu ka
        english: Why was it built as a star?
        responses:
          - target: 守る時に死角をなくすためです。
            pronunciation: mamoru toki ni shikaku o nakusu tame desu
            meaning: So that the defenders had no blind spots.
          - target: ヨーロッパの城を手本にしました。
            pronunciation: yōroppa no shiro o tehon ni shimashita
            meaning: It was modelled on European forts.
  magistrates-office:
    name: Hakodate Magistrate’s Office
    localName: 箱館奉行所
    kind: Historic Building
    scenario: museum
    position: [41.7969, 140.7568]
    matchRadiusM: 200
    note: >-
      At the centre of the star fort, part of the shogunate’s northern headquarters was rebuilt in 2010 by traditional methods. Ask for the
      “bugyōsho”, and take your shoes off at the entrance. Keep bags clear of the paper doors as you go round.
    phrases:
      ramparts:
        target: 五稜郭の土手の上を歩けますか？
        pronunciation: goryōkaku no dote no ue o arukemasu ka
        audioText: ゴリョウカクの土手の上を歩けますか？
        english: Can I walk along the fort’s ramparts?
        responses:
          - target: はい、桜を上から見られますよ。
            pronunciation: hai, sakura o ue kara miraremasu yo
            meaning: Yes, you look down on the cherry trees.
          - target: 柵がないので、雪の日はおやめください。
            pronunciation: saku ga nai node, yuki no hi wa oyame kudasai
            audioText: さくがないので、雪の日はおやめください。
            meaning: There’s no railing, so not in snow.
      hall:
        target: 七十二畳の大広間に座ってもいいですか？
        pronunciation: nanajūnijō no ōhiroma ni suwatte mo ii desu ka
        english: May I sit in the seventy-two-mat hall?
        responses:
          - target: どうぞ、奥まで見通せますよ。
            pronunciation: dōzo, oku made mitōsemasu yo
            meaning: Please do. You can see right down it.
          - target: はい、ふすまには触れないでください。
            pronunciation: hai, fusuma ni wa furenaide kudasai
            meaning: Yes, but don’t touch the sliding doors.
      tower:
        isSmallTalk: true
        target: 屋根の上の櫓は何のためですか？
        pronunciation: yane no ue no yagura wa nan no tame desu ka
        audioText: 屋根の上のヤグラはなんのためですか？
        english: What was the turret on the roof for?
        responses:
          - target: 太鼓で時を知らせました。
            pronunciation: taiko de toki o shirasemashita
            meaning: A drum there told the time.
          - target: 見張り用で、戦争では大砲の的になりました。
            pronunciation: mihariyō de, sensō de wa taihō no mato ni narimashita
            meaning: It was a lookout, and became a target for the guns.
      photo:
        isSmallTalk: true
        target: どうやって昔の姿を再現したんですか？
        pronunciation: dō yatte mukashi no sugata o saigen shita n desu ka
        english: How did you recreate the original?
        responses:
          - target: 古い写真と図面、発掘からです。
            pronunciation: furui shashin to zumen, hakkutsu kara desu
            meaning: From old photographs, plans and excavation.
          - target: 工事の映像を奥で上映しています。
            pronunciation: kōji no eizō o oku de jōei shite imasu
            meaning: A film of the work is showing at the back.
  kanemori:
    name: Kanemori Red Brick Warehouses
    localName: 金森赤レンガ倉庫
    kind: Shopping Arcade
    scenario: shopping
    position: [41.7665, 140.717]
    matchRadiusM: 130
    note: >-
      These harbourside warehouses of 1909 now hold shops and a beer hall. Ask for “Akarenga”, red brick, if you need directions. Pay each
      shop separately, and order Hakodate’s little cheesecakes singly to try before buying a box.
    phrases:
      slope:
        target: 八幡坂へはどう行きますか？
        pronunciation: hachimanzaka e wa dō ikimasu ka
        audioText: ハチマンザカへはどう行きますか？
        english: How do I get to Hachiman-zaka slope?
        responses:
          - target: 海沿いに進んで、左へ上ります。
            pronunciation: umizoi ni susunde, hidari e noborimasu
            audioText: 海沿いに進んで、左へのぼります。
            meaning: Go along the water, then uphill to the left.
          - target: 五分ほどです。上で振り返ってください。
            pronunciation: gofun hodo desu. ue de furikaette kudasai
            audioText: ごふんほどです。上で振り返ってください。
            meaning: It’s about five minutes. Look back from the top.
      cheesecake:
        target: 一口サイズのチーズケーキをその場で食べられますか？
        pronunciation: hitokuchi saizu no chīzukēki o sono ba de taberaremasu ka
        english: Can I eat one of the little cheesecakes on the spot?
        responses:
          - target: はい、コーヒーとのセットもあります。
            pronunciation: hai, kōhī to no setto mo arimasu
            meaning: Yes, there’s a set with coffee too.
          - target: 柔らかいので、スプーンでどうぞ。
            pronunciation: yawarakai node, supūn de dōzo
            meaning: It’s very soft, so use a spoon.
      tree:
        answerInput: time
        target: 海に浮かぶクリスマスツリーはいつ点灯しますか？
        pronunciation: umi ni ukabu kurisumasu tsurī wa itsu tentō shimasu ka
        english: When is the floating Christmas tree lit?
        responses:
          - target: 十二月の毎晩、六時頃です。
            pronunciation: jūnigatsu no maiban, rokuji goro desu
            meaning: At about six on December evenings.
          - target: 今年はもう終わりました。
            pronunciation: kotoshi wa mō owarimashita
            meaning: It’s over for this year.
      mark:
        isSmallTalk: true
        target: 壁の「森」のマークは何ですか？
        pronunciation: kabe no mori no māku wa nan desu ka
        audioText: 壁の「森」のマークはなんですか？
        english: What’s the symbol on the walls?
        responses:
          - target: 創業者の屋号です。
            pronunciation: sōgyōsha no yagō desu
            meaning: The founder’s trademark.
          - target: 大工の物差しと森で、「かねもり」と読みます。
            pronunciation: daiku no monosashi to mori de, kanemori to yomimasu
            meaning: A carpenter’s square and a forest, read as Kanemori.
  old-public-hall:
    name: Old Public Hall of Hakodate Ward
    localName: 旧函館区公会堂
    kind: Historic Building
    scenario: museum
    position: [41.765, 140.7089]
    matchRadiusM: 60
    note: >-
      This blue-grey and yellow hall of 1910 looks down over Motomachi and the port. Ask about “ishō”, the period dress for hire, as soon as
      you arrive, since it can book up. Speak softly if there is a concert in the ballroom.
    phrases:
      balcony:
        target: 二階のバルコニーに出られますか？
        pronunciation: nikai no barukonī ni deraremasu ka
        english: Can I go out on the balcony?
        responses:
          - target: どうぞ、港が一望できます。
            pronunciation: dōzo, minato ga ichibō dekimasu
            meaning: Yes, it looks over the whole port.
          - target: 雪のため閉めています。
            pronunciation: yuki no tame shimete imasu
            meaning: It’s closed because of the snow.
      dress:
        target: ドレスを借りて館内を歩けますか？
        pronunciation: doresu o karite kannai o arukemasu ka
        english: Can I hire a gown and walk round in it?
        responses:
          - target: はい、一階の衣装室へどうぞ。
            pronunciation: hai, ikkai no ishōshitsu e dōzo
            meaning: Yes, go to the costume room downstairs.
          - target: 今の時期はお休みしています。
            pronunciation: ima no jiki wa oyasumi shite imasu
            meaning: That’s closed at this time of year.
      royal:
        target: 皇太子が泊まった部屋はどこですか？
        pronunciation: kōtaishi ga tomatta heya wa doko desu ka
        english: Where are the rooms the crown prince stayed in?
        responses:
          - target: 二階の貴賓室です。
            pronunciation: nikai no kihinshitsu desu
            meaning: The state rooms upstairs.
          - target: 大広間の隣です。壁紙も見どころですよ。
            pronunciation: ōhiroma no tonari desu. kabegami mo midokoro desu yo
            meaning: Next to the ballroom. The wallpaper is worth a look.
      colours:
        isSmallTalk: true
        target: この青と黄色は建てた時の色ですか？
        pronunciation: kono ao to kiiro wa tateta toki no iro desu ka
        english: Are the blue and yellow the original colours?
        responses:
          - target: はい、調査して元に戻しました。
            pronunciation: hai, chōsa shite moto ni modoshimashita
            meaning: Yes, restored after research.
          - target: ええ、別の色だった時期もあります。
            pronunciation: ē, betsu no iro datta jiki mo arimasu
            meaning: Yes, though it was other colours for a time.
  orthodox-church:
    name: Hakodate Orthodox Church
    localName: 函館ハリストス正教会
    kind: Church
    scenario: place_of_worship
    position: [41.7628, 140.7122]
    matchRadiusM: 50
    note: >-
      The white church with green domes grew out of the Russian consulate’s chapel of 1860. It is an active parish, so sightseeing stops
      during services. A donation is asked at the door.
    phrases:
      service:
        target: 日曜の聖体礼儀に参列できますか？
        pronunciation: nichiyō no seitai reigi ni sanretsu dekimasu ka
        english: May I attend the Sunday liturgy?
        responses:
          - target: お祈りの方はどうぞ。
            pronunciation: oinori no kata wa dōzo
            audioText: お祈りのカタはどうぞ。
            meaning: You’re welcome if you come to pray.
          - target: はい、日本語で行います。
            pronunciation: hai, nihongo de okonaimasu
            audioText: はい、日本語でおこないます。
            meaning: Yes, it’s held in Japanese.
      bells:
        target: 教会の鐘はいつ鳴りますか？
        pronunciation: kyōkai no kane wa itsu narimasu ka
        english: When do the church bells ring?
        responses:
          - target: 土曜の夕方と日曜の朝です。
            pronunciation: doyō no yūgata to nichiyō no asa desu
            meaning: On Saturday evening and Sunday morning.
          - target: お祈りの前に鳴らします。
            pronunciation: oinori no mae ni narashimasu
            meaning: We ring them before services.
      donation:
        target: 献金はどこに入れればいいですか？
        pronunciation: kenkin wa doko ni irereba ii desu ka
        english: Where should I put my donation?
        responses:
          - target: 入口の箱にお願いします。
            pronunciation: iriguchi no hako ni onegai shimasu
            meaning: In the box at the entrance, please.
          - target: こちらでお預かりします。
            pronunciation: kochira de oazukari shimasu
            meaning: I’ll take it here.
      icons:
        isSmallTalk: true
        target: 山下りんのイコンはどれですか？
        pronunciation: yamashita rin no ikon wa dore desu ka
        audioText: やましたりんのイコンはどれですか？
        english: Which icons are by Rin Yamashita?
        responses:
          - target: こちらの壁のものです。
            pronunciation: kochira no kabe no mono desu
            meaning: Those on this wall.
          - target: ご案内します。撮影はご遠慮ください。
            pronunciation: goannai shimasu. satsuei wa goenryo kudasai
            meaning: I’ll show you. No photographs, please.
      no-pews:
        isSmallTalk: true
        target: 聖堂に椅子が少ないのはなぜですか？
        pronunciation: seidō ni isu ga sukunai no wa naze desu ka
        english: Why are there so few chairs in the church?
        responses:
          - target: 正教会では立って祈るからです。
            pronunciation: seikyōkai de wa tatte inoru kara desu
            meaning: Orthodox Christians pray standing.
          - target: 立つのが基本ですが、疲れたらお掛けください。
            pronunciation: tatsu no ga kihon desu ga, tsukaretara okake kudasai
            meaning: We normally stand, but sit if you’re tired.
  lucky-pierrot:
    name: Lucky Pierrot Bay Area
    localName: ラッキーピエロ ベイエリア本店
    scenario: restaurant
    position: [41.7658, 140.7149]
    matchRadiusM: 60
    note: >-
      This eccentric burger chain exists only around Hakodate, and the first branch has swings for seats. Order and pay first, and
      everything is cooked fresh.
    phrases:
      chinese-chicken:
        target: チャイニーズチキンバーガーをください。
        pronunciation: chainīzu chikin bāgā o kudasai
        english: The Chinese chicken burger, please.
        responses:
          - target: 人気ナンバーワンセットにしますか？
            pronunciation: ninki nanbā wan setto ni shimasu ka
            audioText: にんきナンバーワンセットにしますか？
            meaning: As the number one set?
          - target: 番号でお呼びします。二十分ほどです。
            pronunciation: bangō de oyobi shimasu. nijuppun hodo desu
            audioText: 番号でお呼びします。にじゅっぷんほどです。
            meaning: We’ll call your number in about twenty minutes.
      chips:
        target: マグカップのポテトには何がかかっていますか？
        pronunciation: magukappu no poteto ni wa nani ga kakatte imasu ka
        audioText: マグカップのポテトにはなにがかかっていますか？
        english: What’s on the chips in the mug?
        responses:
          - target: ミートソースとホワイトソースです。
            pronunciation: mīto sōsu to howaito sōsu desu
            meaning: Meat sauce and white sauce.
          - target: ソース二種類とチーズです。
            pronunciation: sōsu nishurui to chīzu desu
            meaning: Two sauces and cheese.
      swing:
        target: ブランコの席は空いていますか？
        pronunciation: buranko no seki wa aite imasu ka
        audioText: ブランコの席はあいていますか？
        english: Is a swing seat free?
        responses:
          - target: 空いていればご自由にどうぞ。
            pronunciation: aite ireba gojiyū ni dōzo
            audioText: あいていればご自由にどうぞ。
            meaning: Take one if it’s empty.
          - target: 今は埋まっていますね。
            pronunciation: ima wa umatte imasu ne
            meaning: They’re taken just now.
      giant:
        target: フトッチョバーガーはまだ残っていますか？
        pronunciation: futotcho bāgā wa mada nokotte imasu ka
        english: Are any of the giant Futotcho burgers left?
        responses:
          - target: あります。鐘を鳴らしてお持ちします。
            pronunciation: arimasu. kane o narashite omochi shimasu
            meaning: Yes. We ring a bell when we bring it.
          - target: 限定なので、今日は終わりました。
            pronunciation: gentei na node, kyō wa owarimashita
            meaning: They’re limited, and gone for today.
  hasegawa-store:
    name: Hasegawa Store Bay Area
    localName: ハセガワストア ベイエリア店
    scenario: convenience_store
    position: [41.7662, 140.7152]
    matchRadiusM: 40
    note: >-
      This local convenience store grills its yakitori lunch box to order. Despite the name, the skewers are pork. Fill in an order slip and
      take it to the till.
    phrases:
      slip:
        target: 注文票の書き方を教えてください。
        pronunciation: chūmonhyō no kakikata o oshiete kudasai
        audioText: 注文票の書きかたを教えてください。
        english: Please show me how to fill in the order slip.
        responses:
          - target: サイズと味を選んで、数を書きます。
            pronunciation: saizu to aji o erande, kazu o kakimasu
            meaning: Choose a size and flavour, and write how many.
          - target: 初めてなら、小のたれがおすすめです。
            pronunciation: hajimete nara, shō no tare ga osusume desu
            audioText: 初めてなら、しょうのたれがおすすめです。
            meaning: For a first time, try the small with sweet glaze.
      pork:
        target: やきとり弁当は本当に豚肉なんですか？
        pronunciation: yakitori bentō wa hontō ni butaniku nan desu ka
        english: Is the yakitori lunch box really pork?
        responses:
          - target: はい、函館では豚が普通です。
            pronunciation: hai, hakodate de wa buta ga futsū desu
            meaning: Yes, that’s normal in Hakodate.
          - target: そうです。鶏の串も単品であります。
            pronunciation: sō desu. tori no kushi mo tanpin de arimasu
            audioText: そうです。とりの串も単品であります。
            meaning: It is. There are chicken skewers separately.
      wine:
        target: 焼く時に吹きかけているのは何ですか？
        pronunciation: yaku toki ni fukikakete iru no wa nan desu ka
        audioText: 焼く時に吹きかけているのはなんですか？
        english: What are you spraying on as you grill?
        responses:
          - target: 地元の赤ワインです。
            pronunciation: jimoto no aka wain desu
            meaning: Local red wine.
          - target: 隠し味のワインです。
            pronunciation: kakushiaji no wain desu
            audioText: かくしあじのワインです。
            meaning: Wine, our secret ingredient.
      groove:
        isSmallTalk: true
        target: 容器の溝は何のためですか？
        pronunciation: yōki no mizo wa nan no tame desu ka
        audioText: 容器の溝はなんのためですか？
        english: What’s the notch in the box for?
        responses:
          - target: 串をのせて、ふたを押さえて抜くんです。
            pronunciation: kushi o nosete, futa o osaete nuku n desu
            meaning: Rest the skewer in it, hold the lid and pull.
          - target: 手を汚さずに串が抜けますよ。
            pronunciation: te o yogosazu ni kushi ga nukemasu yo
            meaning: It gets the skewers out without messy fingers.
  ajisai:
    name: Ajisai Honten
    localName: 麺厨房あじさい 本店
    scenario: ramen_counter
    position: [41.7946, 140.7533]
    matchRadiusM: 60
    note: >-
      Opposite Goryōkaku Tower, up a flight of stairs, Ajisai serves Hakodate’s clear salt ramen. Queue along the wall and order “shio
      rāmen”. Taste the kelp, pork and chicken broth before adding anything from the table.
    phrases:
      salt:
        target: 函館の塩ラーメンをお願いします。
        pronunciation: hakodate no shio rāmen o onegai shimasu
        english: The Hakodate salt ramen, please.
        responses:
          - target: 一番人気の味彩塩ですね。
            pronunciation: ichiban ninki no ajisai shio desu ne
            audioText: 一番にんきのあじさいしおですね。
            meaning: Our most popular, the Ajisai salt.
          - target: ミニ丼とのセットもできます。
            pronunciation: minidon to no setto mo dekimasu
            audioText: ミニどんとのセットもできます。
            meaning: You can have it with a small rice bowl.
      fu:
        target: 上にのっている丸いものは何ですか？
        pronunciation: ue ni notte iru marui mono wa nan desu ka
        audioText: 上にのっている丸いものはなんですか？
        english: What’s the round thing on top?
        responses:
          - target: お麩です。
            pronunciation: ofu desu
            audioText: おふです。
            meaning: Wheat gluten.
          - target: お麩です。スープを吸っておいしいですよ。
            pronunciation: ofu desu. sūpu o sutte oishii desu yo
            audioText: おふです。スープを吸っておいしいですよ。
            meaning: Wheat gluten. It soaks up the broth nicely.
      kit:
        target: お土産用の生ラーメンはありますか？
        pronunciation: omiyageyō no nama rāmen wa arimasu ka
        audioText: お土産用のなまラーメンはありますか？
        english: Do you sell a ramen kit to take home?
        responses:
          - target: スープ付きのものがレジの前にございます。
            pronunciation: sūpu tsuki no mono ga reji no mae ni gozaimasu
            meaning: By the till, with the soup.
          - target: はい、日持ちは箱をご確認ください。
            pronunciation: hai, himochi wa hako o gokakunin kudasai
            meaning: Yes. Check the box for how long it keeps.
      clear:
        isSmallTalk: true
        target: スープはどうしてこんなに透明なんですか？
        pronunciation: sūpu wa dōshite konna ni tōmei nan desu ka
        english: How is the broth so clear?
        responses:
          - target: 沸騰させずに煮出すからです。
            pronunciation: futtō sasezu ni nidasu kara desu
            meaning: We never let it boil.
          - target: 昆布を使って、弱火でとっています。
            pronunciation: konbu o tsukatte, yowabi de totte imasu
            meaning: It’s made with kelp on a low flame.
  yachigashira-onsen:
    name: Yachigashira Onsen
    localName: 谷地頭温泉
    scenario: onsen
    position: [41.7518, 140.7142]
    matchRadiusM: 80
    note: >-
      This big neighbourhood bath near the end of the tram line opens early and has iron-brown water. No soap is provided, so bring or buy
      your own.
    phrases:
      step:
        target: お湯が濁っていますが、中に段差はありますか？
        pronunciation: oyu ga nigotte imasu ga, naka ni dansa wa arimasu ka
        english: The water is cloudy. Is there a step in it?
        responses:
          - target: 一段あるから、手すりを持ってね。
            pronunciation: ichidan aru kara, tesuri o motte ne
            meaning: There’s one, so hold the rail.
          - target: ありますよ。足で探ってください。
            pronunciation: arimasu yo. ashi de sagutte kudasai
            meaning: Yes, feel for it with your foot.
      star:
        target: 星の形の露天風呂はどこですか？
        pronunciation: hoshi no katachi no rotenburo wa doko desu ka
        english: Where is the star-shaped outdoor bath?
        responses:
          - target: 浴場の奥の扉から出てください。
            pronunciation: yokujō no oku no tobira kara dete kudasai
            meaning: Through the door at the back of the bath hall.
          - target: 外です。五稜郭の形なんですよ。
            pronunciation: soto desu. goryōkaku no katachi nan desu yo
            audioText: 外です。ゴリョウカクの形なんですよ。
            meaning: Outside. It’s shaped like the fort.
      cape:
        target: ここから立待岬まで歩けますか？
        pronunciation: koko kara tachimachi misaki made arukemasu ka
        audioText: ここからたちまちみさきまで歩けますか？
        english: Can I walk to Cape Tachimachi from here?
        responses:
          - target: 坂を二十分ほどです。
            pronunciation: saka o nijuppun hodo desu
            audioText: 坂をにじゅっぷんほどです。
            meaning: It’s about twenty minutes uphill.
          - target: 風が強いから、お風呂の前に行くといいですよ。
            pronunciation: kaze ga tsuyoi kara, ofuro no mae ni iku to ii desu yo
            meaning: It’s windy, so go before your bath.
      hot:
        isSmallTalk: true
        target: 高温の浴槽は地元の人も入るんですか？
        pronunciation: kōon no yokusō wa jimoto no hito mo hairu n desu ka
        english: Do locals really get in the hottest pool?
        responses:
          - target: 毎朝入ってるよ。慣れだね。
            pronunciation: maiasa haitteru yo. nare da ne
            meaning: Every morning. You get used to it.
          - target: 無理しないで、低温からにしなさい。
            pronunciation: muri shinaide, teion kara ni shinasai
            meaning: Don’t push it. Start with the cool one.
