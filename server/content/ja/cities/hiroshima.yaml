name: Hiroshima
localName: 広島
countryCode: JP
position: [34.3853, 132.4553]
radiusKm: 22
venues:
  peace-memorial-museum:
    name: Hiroshima Peace Memorial Museum
    localName: 広島平和記念資料館
    scenario: museum
    position: [34.3916, 132.4522]
    matchRadiusM: 110
    note: >-
      The museum tells of 6 August 1945 through victims’ belongings and testimony. It is harrowing and often crowded, so book ahead and
      leave time afterwards. Visitors keep very quiet.
    phrases:
      testimony:
        target: 被爆者の証言を英語で聞けますか？
        pronunciation: hibakusha no shōgen o eigo de kikemasu ka
        english: Can I hear survivors’ testimony in English?
        responses:
          - target: 字幕付きの映像がございます。
            pronunciation: jimaku tsuki no eizō ga gozaimasu
            meaning: There are subtitled recordings.
          - target: 伝承者による英語の講話もございます。
            pronunciation: denshōsha ni yoru eigo no kōwa mo gozaimasu
            meaning: There are also talks in English by people trained to pass on survivors’ stories.
      children:
        target: 子どもには刺激の強い展示がありますか？
        pronunciation: kodomo ni wa shigeki no tsuyoi tenji ga arimasu ka
        english: Are some displays too distressing for children?
        responses:
          - target: 本館にはやけどの写真がございます。
            pronunciation: honkan ni wa yakedo no shashin ga gozaimasu
            meaning: The main building has photographs of burns.
          - target: つらければ、途中で出られます。
            pronunciation: tsurakereba, tochū de deraremasu
            meaning: You can leave part-way if it’s too much.
      sadako:
        target: 禎子さんの折り鶴はどこにありますか？
        pronunciation: sadako-san no orizuru wa doko ni arimasu ka
        audioText: さだこさんの折り鶴はどこにありますか？
        english: Where are Sadako’s paper cranes?
        responses:
          - target: 本館の終わりのほうです。
            pronunciation: honkan no owari no hō desu
            meaning: Towards the end of the main building.
          - target: この先です。とても小さい鶴です。
            pronunciation: kono saki desu. totemo chiisai tsuru desu
            meaning: Just ahead. They’re very tiny.
      message:
        target: 平和へのメッセージを残せますか？
        pronunciation: heiwa e no messēji o nokosemasu ka
        english: Can I leave a message of peace?
        responses:
          - target: 出口近くのノートにお書きください。
            pronunciation: deguchi chikaku no nōto ni okaki kudasai
            meaning: Write in the book near the exit.
          - target: はい、どの言語でも構いません。
            pronunciation: hai, dono gengo de mo kamaimasen
            meaning: Yes, in any language.
  atomic-bomb-dome:
    name: Atomic Bomb Dome
    localName: 原爆ドーム
    kind: Memorial
    scenario: outdoor_sight
    position: [34.3955, 132.4536]
    matchRadiusM: 90
    note: >-
      The ruin has been kept as it stood after the bomb exploded almost overhead. It is seen from outside the railings. This is a place of
      mourning, so avoid playful photographs.
    phrases:
      hypocentre:
        target: 爆心地はどこですか？
        pronunciation: bakushinchi wa doko desu ka
        english: Where is the hypocentre?
        responses:
          - target: 南東へ百六十メートルほどです。
            pronunciation: nantō e hyaku rokujū mētoru hodo desu
            meaning: About 160 metres south-east.
          - target: 病院の前に小さな碑があります。
            pronunciation: byōin no mae ni chiisana hi ga arimasu
            audioText: 病院の前に小さなひがあります。
            meaning: There’s a small marker outside a clinic.
      guide:
        target: ボランティアのお話を伺ってもいいですか？
        pronunciation: borantia no ohanashi o ukagatte mo ii desu ka
        english: May I listen to the volunteer guides?
        responses:
          - target: どうぞ。英語の資料もあります。
            pronunciation: dōzo. eigo no shiryō mo arimasu
            meaning: Please do. We have notes in English too.
          - target: もちろんです。お金は要りません。
            pronunciation: mochiron desu. okane wa irimasen
            meaning: Of course. There’s no charge.
      before:
        isSmallTalk: true
        target: この建物はもともと何だったんですか？
        pronunciation: kono tatemono wa motomoto nan datta n desu ka
        audioText: この建物はもともとなんだったんですか？
        english: What was this building originally?
        responses:
          - target: 県の産業奨励館でした。
            pronunciation: ken no sangyō shōreikan deshita
            meaning: The prefecture’s industrial promotion hall.
          - target: 物産の展示場で、チェコ人の設計です。
            pronunciation: bussan no tenjijō de, chekojin no sekkei desu
            meaning: An exhibition hall, designed by a Czech architect.
      standing:
        isSmallTalk: true
        target: なぜ倒れずに残ったんですか？
        pronunciation: naze taorezu ni nokotta n desu ka
        english: Why did it stay standing?
        responses:
          - target: 爆風がほぼ真上から来たからです。
            pronunciation: bakufū ga hobo maue kara kita kara desu
            meaning: The blast came from almost straight above.
          - target: 爆風が窓から抜けたためと言われています。
            pronunciation: bakufū ga mado kara nuketa tame to iwarete imasu
            meaning: It’s said the blast passed out through the windows.
  peace-memorial-park:
    name: Peace Memorial Park
    localName: 平和記念公園
    kind: Park
    scenario: outdoor_sight
    position: [34.3932, 132.4524]
    matchRadiusM: 250
    note: >-
      The park covers what was the city’s busiest district. People queue to bow at the cenotaph, whose arch frames the flame and the Dome.
      Anyone may offer paper cranes.
    phrases:
      cranes:
        target: 折ってきた千羽鶴はどこにささげればいいですか？
        pronunciation: otte kita senbazuru wa doko ni sasagereba ii desu ka
        audioText: 折ってきたセンバヅルはどこにささげればいいですか？
        english: Where do I offer the paper cranes I’ve folded?
        responses:
          - target: 原爆の子の像の後ろのブースです。
            pronunciation: genbaku no ko no zō no ushiro no būsu desu
            meaning: In the booths behind the Children’s Monument.
          - target: あちらです。記録用紙にもご記入ください。
            pronunciation: achira desu. kiroku yōshi ni mo gokinyū kudasai
            meaning: Over there. Please fill in the record slip too.
      bell:
        target: 平和の鐘は誰でも鳴らせますか？
        pronunciation: heiwa no kane wa dare de mo narasemasu ka
        english: May anyone ring the Peace Bell?
        responses:
          - target: はい、優しくついてください。
            pronunciation: hai, yasashiku tsuite kudasai
            meaning: Yes, strike it gently.
          - target: はい、公園の北の端にあります。
            pronunciation: hai, kōen no kita no hashi ni arimasu
            audioText: はい、公園の北のハシにあります。
            meaning: Yes, it’s at the north end of the park.
      lanterns:
        target: とうろう流しに参加できますか？
        pronunciation: tōrō nagashi ni sanka dekimasu ka
        english: Can I take part in the lantern floating?
        responses:
          - target: 八月六日に、川のそばで受け付けます。
            pronunciation: hachigatsu muika ni, kawa no soba de uketsukemasu
            audioText: 八月むいかに、川のそばで受け付けます。
            meaning: Sign up by the river on 6 August.
          - target: はい、紙にメッセージを書いてください。
            pronunciation: hai, kami ni messēji o kaite kudasai
            meaning: Yes, write a message on the paper.
      cenotaph:
        isSmallTalk: true
        target: 慰霊碑には何と刻まれていますか？
        pronunciation: ireihi ni wa nan to kizamarete imasu ka
        audioText: イレイヒにはなんと刻まれていますか？
        english: What is inscribed on the cenotaph?
        responses:
          - target: 安らかに眠ってください、過ちは繰り返さない、という誓いです。
            pronunciation: yasuraka ni nemutte kudasai, ayamachi wa kurikaesanai, to iu chikai desu
            meaning: 'It’s a vow: rest in peace, we will not repeat the error.'
          - target: 横に英語の説明板があります。
            pronunciation: yoko ni eigo no setsumeiban ga arimasu
            meaning: There’s an English plaque beside it.
  itsukushima-shrine:
    name: Itsukushima Shrine
    localName: 厳島神社
    kind: Shrine
    scenario: shrine_temple
    position: [34.2959, 132.3198]
    matchRadiusM: 200
    note: >-
      Miyajima’s shrine and its great gate seem to float at high tide, and at low tide you can walk out to the gate. The boardwalk is
      one-way. Do not wedge coins into the timber.
    phrases:
      high-tide:
        answerInput: time
        target: 今日の満潮は何時ですか？
        pronunciation: kyō no manchō wa nanji desu ka
        audioText: 今日の満潮はなんじですか？
        english: What time is high tide today?
        responses:
          - target: 午後二時頃です。
            pronunciation: gogo niji goro desu
            meaning: At about two this afternoon.
          - target: 朝でした。次は夜になります。
            pronunciation: asa deshita. tsugi wa yoru ni narimasu
            meaning: It was this morning. The next is tonight.
      walk-out:
        answerInput: time
        target: 大鳥居まで歩いて行けるのはいつですか？
        pronunciation: ōtorii made aruite ikeru no wa itsu desu ka
        audioText: おおとりいまで歩いて行けるのはいつですか？
        english: When can I walk out to the great gate?
        responses:
          - target: 四時頃から二時間ほどです。
            pronunciation: yoji goro kara nijikan hodo desu
            audioText: よじごろから二時間ほどです。
            meaning: For about two hours from four.
          - target: 今日はそこまで潮が引きません。
            pronunciation: kyō wa soko made shio ga hikimasen
            meaning: The tide doesn’t go out that far today.
      lit:
        target: 夜は鳥居がライトアップされますか？
        pronunciation: yoru wa torii ga raitoappu saremasu ka
        english: Is the gate floodlit at night?
        responses:
          - target: はい、日没後に岸から見られます。
            pronunciation: hai, nichibotsugo ni kishi kara miraremasu
            meaning: Yes, you can see it from the shore after sunset.
          - target: はい、最終の船にはご注意ください。
            pronunciation: hai, saishū no fune ni wa gochūi kudasai
            meaning: Yes, but watch the time of the last ferry.
      gaps:
        isSmallTalk: true
        target: 床板に隙間があるのはなぜですか？
        pronunciation: yukaita ni sukima ga aru no wa naze desu ka
        audioText: ゆかいたに隙間があるのはなぜですか？
        english: Why are there gaps between the floorboards?
        responses:
          - target: 高潮の力を逃がすためです。
            pronunciation: takashio no chikara o nigasu tame desu
            audioText: タカシオのちからを逃がすためです。
            meaning: To relieve the pressure of very high tides.
          - target: 海水を通すためです。ヒールにご注意ください。
            pronunciation: kaisui o tōsu tame desu. hīru ni gochūi kudasai
            meaning: To let the sea through. Mind your heels.
      weight:
        isSmallTalk: true
        target: 鳥居は海の底に埋めてあるんですか？
        pronunciation: torii wa umi no soko ni umete aru n desu ka
        english: Is the gate sunk into the seabed?
        responses:
          - target: いいえ、自分の重さで立っています。
            pronunciation: iie, jibun no omosa de tatte imasu
            meaning: No, it stands under its own weight.
          - target: 置いてあるだけで、屋根に石が詰めてあります。
            pronunciation: oite aru dake de, yane ni ishi ga tsumete arimasu
            meaning: It just rests there, with stones packed in the roof.
  daisho-in:
    name: Daishō-in
    localName: 大聖院
    kind: Temple
    scenario: shrine_temple
    position: [34.292, 132.3184]
    matchRadiusM: 120
    note: >-
      At the foot of Mount Misen, this Shingon temple is crowded with small statues, prayer wheels and lanterns. Turn the wheels along the
      stair rail as you climb, and take off your shoes to enter the halls. The statues’ knitted hats are offerings, so leave them in place.
    phrases:
      trail:
        target: ここから弥山へ登れますか？
        pronunciation: koko kara misen e noboremasu ka
        audioText: ここからミセンへ登れますか？
        english: Can I climb Mount Misen from here?
        responses:
          - target: 石段を一時間半ほどです。
            pronunciation: ishidan o ichijikan han hodo desu
            meaning: It’s about ninety minutes of stone steps.
          - target: 今からでは暗くなりますよ。
            pronunciation: ima kara de wa kuraku narimasu yo
            meaning: It would be dark if you set off now.
      wheels:
        target: 階段の筒は回しながら上るんですか？
        pronunciation: kaidan no tsutsu wa mawashinagara noboru n desu ka
        audioText: 階段の筒は回しながらのぼるんですか？
        english: Do I spin the cylinders as I climb the steps?
        responses:
          - target: はい、お経を読むのと同じ功徳があります。
            pronunciation: hai, okyō o yomu no to onaji kudoku ga arimasu
            audioText: はい、おきょうを読むのと同じクドクがあります。
            meaning: Yes, it earns the same merit as reading the sutra.
          - target: 手で触れるだけでも結構です。
            pronunciation: te de fureru dake de mo kekkō desu
            meaning: Just touching them is enough.
      cave:
        target: 灯籠がいっぱいの洞窟はどこですか？
        pronunciation: tōrō ga ippai no dōkutsu wa doko desu ka
        audioText: とうろうがいっぱいの洞窟はどこですか？
        english: Where is the cave full of lanterns?
        responses:
          - target: 一番奥のお堂の下です。
            pronunciation: ichiban oku no odō no shita desu
            audioText: 一番奥のお堂のしたです。
            meaning: Under the furthest hall.
          - target: 遍照窟ですね。この石段の先です。
            pronunciation: henjōkutsu desu ne. kono ishidan no saki desu
            audioText: ヘンジョウクツですね。この石段の先です。
            meaning: The Henjō cave? Beyond these steps.
      hats:
        isSmallTalk: true
        target: 羅漢さんの帽子は誰が編むんですか？
        pronunciation: rakan-san no bōshi wa dare ga amu n desu ka
        audioText: らかんさんの帽子は誰が編むんですか？
        english: Who knits the hats on the little statues?
        responses:
          - target: 信者の方々です。
            pronunciation: shinja no katagata desu
            audioText: 信者のかたがたです。
            meaning: Our worshippers do.
          - target: お参りの方からの奉納です。
            pronunciation: omairi no kata kara no hōnō desu
            audioText: お参りのかたからの奉納です。
            meaning: They’re offerings from visitors.
  miyajima-ropeway:
    name: Miyajima Ropeway
    localName: 宮島ロープウエー
    kind: Cable Car
    scenario: boat_cable_car
    position: [34.2932, 132.3268]
    matchRadiusM: 150
    note: >-
      Two cable cars climb from the maple valley to Shishiiwa. The summit of Mount Misen is a further half-hour on foot, so note the last
      ride down.
    phrases:
      last:
        answerInput: time
        target: 弥山からの下りの最終便は何時ですか？
        pronunciation: misen kara no kudari no saishūbin wa nanji desu ka
        audioText: ミセンからの下りの最終便はなんじですか？
        english: When is the last car down from Misen?
        responses:
          - target: 四時半です。遅れると歩きになります。
            pronunciation: yoji han desu. okureru to aruki ni narimasu
            audioText: よじ半です。遅れると歩きになります。
            meaning: Half past four. Miss it and you walk.
          - target: 混むので、三十分前には並んでください。
            pronunciation: komu node, sanjuppun mae ni wa narande kudasai
            audioText: 混むので、さんじゅっぷん前には並んでください。
            meaning: It gets busy, so queue thirty minutes before.
      summit:
        answerInput: number
        target: 獅子岩駅から山頂まで何分ですか？
        pronunciation: shishiiwa eki kara sanchō made nanpun desu ka
        audioText: ししいわ駅から山頂までなんぷんですか？
        english: How long from Shishiiwa station to the summit?
        responses:
          - target: 片道三十分の山道です。
            pronunciation: katamichi sanjuppun no yamamichi desu
            audioText: 片道さんじゅっぷんのやまみちです。
            meaning: Thirty minutes each way on a mountain path.
          - target: 往復で一時間半は見てください。
            pronunciation: ōfuku de ichijikan han wa mite kudasai
            meaning: Allow ninety minutes there and back.
      one-way:
        target: 上りだけ乗って、歩いて下りたいです。
        pronunciation: nobori dake notte, aruite oritai desu
        audioText: のぼりだけ乗って、歩いて下りたいです。
        english: I’d like to ride up and walk down.
        responses:
          - target: 片道券ですね。明るいうちに下りてください。
            pronunciation: katamichiken desu ne. akarui uchi ni orite kudasai
            meaning: A single, then. Be down before dark.
          - target: サンダルでは危ないですよ。
            pronunciation: sandaru de wa abunai desu yo
            meaning: It isn’t safe in sandals.
      flame:
        target: 「消えずの火」はどこにありますか？
        pronunciation: kiezu no hi wa doko ni arimasu ka
        english: Where is the eternal flame?
        responses:
          - target: 山頂の手前の霊火堂です。
            pronunciation: sanchō no temae no reikadō desu
            audioText: 山頂の手前のれいかどうです。
            meaning: At the Reika hall, below the summit.
          - target: 上の駅から二十分ほど歩きます。
            pronunciation: ue no eki kara nijuppun hodo arukimasu
            audioText: 上の駅からにじゅっぷんほど歩きます。
            meaning: About twenty minutes’ walk from the top station.
  miyajimaguchi-station:
    name: Miyajimaguchi Station
    localName: 宮島口駅
    scenario: train_station
    position: [34.312, 132.3029]
    matchRadiusM: 120
    note: >-
      The ferries to Miyajima leave a few minutes’ walk from this station. Two companies make the crossing, so ask for “JR no ferī” if you
      have a rail pass. The small visitor tax is still due, so settle it before the gate.
    phrases:
      pier:
        target: 宮島行きのフェリー乗り場はどちらですか？
        pronunciation: miyajima yuki no ferī noriba wa dochira desu ka
        audioText: 宮島ゆきのフェリーのりばはどちらですか？
        english: Which way is the Miyajima ferry?
        responses:
          - target: 地下道を通ってまっすぐです。
            pronunciation: chikadō o tōtte massugu desu
            meaning: Straight on through the underpass.
          - target: 海のほうへ五分ほどです。
            pronunciation: umi no hō e gofun hodo desu
            audioText: 海のほうへごふんほどです。
            meaning: About five minutes towards the sea.
      near-gate:
        target: 大鳥居の近くを通る船はどちらですか？
        pronunciation: ōtorii no chikaku o tōru fune wa dochira desu ka
        audioText: おおとりいの近くを通る船はどちらですか？
        english: Which boat passes close to the great gate?
        responses:
          - target: 昼間のJRの便です。
            pronunciation: hiruma no jeiāru no bin desu
            meaning: The daytime JR sailings.
          - target: JRです。右側に立つとよく見えます。
            pronunciation: jeiāru desu. migigawa ni tatsu to yoku miemasu
            meaning: JR. Stand on the right for the view.
      tax:
        target: レールパスでも訪問税は別ですか？
        pronunciation: rēru pasu de mo hōmonzei wa betsu desu ka
        english: Is the visitor tax extra even with a rail pass?
        responses:
          - target: はい、乗り場の券売機でお支払いください。
            pronunciation: hai, noriba no kenbaiki de oshiharai kudasai
            audioText: はい、のりばの券売機でお支払いください。
            meaning: Yes, pay it at the machine on the pier.
          - target: はい、行きの一回だけです。
            pronunciation: hai, iki no ikkai dake desu
            meaning: Yes, but only on the way over.
      last-ferry:
        answerInput: time
        target: 島から戻る最終の船は何時ですか？
        pronunciation: shima kara modoru saishū no fune wa nanji desu ka
        audioText: 島から戻る最終の船はなんじですか？
        english: When is the last boat back from the island?
        responses:
          - target: 夜の十時過ぎです。
            pronunciation: yoru no jūji sugi desu
            meaning: Just after ten at night.
          - target: 桟橋の時刻表でご確認ください。
            pronunciation: sanbashi no jikokuhyō de gokakunin kudasai
            meaning: Check the timetable at the pier.
  anagomeshi-ueno:
    name: Anagomeshi Ueno
    localName: あなごめし うえの
    scenario: restaurant
    position: [34.3114, 132.3035]
    matchRadiusM: 40
    note: >-
      Ueno has sold grilled conger on rice since 1901, first as a station lunch box. Put your name down for a table as soon as you arrive.
      If the wait is long, ask for “bentō” and take a box with you; these can also be reserved.
    phrases:
      bowl:
        target: あなごめしの上をお願いします。
        pronunciation: anagomeshi no jō o onegai shimasu
        audioText: あなごめしのじょうをお願いします。
        english: The standard conger rice, please.
        responses:
          - target: お吸い物と漬物が付きます。
            pronunciation: osuimono to tsukemono ga tsukimasu
            meaning: It comes with soup and pickles.
          - target: 特上はあなごが多くなりますが。
            pronunciation: tokujō wa anago ga ōku narimasu ga
            meaning: The deluxe has more conger, if you prefer.
      reserve:
        target: 宮島の帰りに受け取りたいのですが、お弁当を予約できますか？
        pronunciation: miyajima no kaeri ni uketoritai no desu ga, obentō o yoyaku dekimasu ka
        audioText: みやじまの帰りに受け取りたいのですが、お弁当を予約できますか？
        english: Can I reserve a box to collect on my way back from Miyajima?
        responses:
          - target: お名前とお時間をどうぞ。
            pronunciation: onamae to ojikan o dōzo
            meaning: Your name and the time, please.
          - target: 本日の予約分は終わりました。
            pronunciation: honjitsu no yoyakubun wa owarimashita
            meaning: Today’s reservations are full.
      cold:
        target: 弁当は冷めてもおいしいですか？
        pronunciation: bentō wa samete mo oishii desu ka
        english: Is the boxed one good cold?
        responses:
          - target: 二時間ほど置いた頃が一番です。
            pronunciation: nijikan hodo oita koro ga ichiban desu
            meaning: It’s best after about two hours.
          - target: はい、味がご飯に染みますよ。
            pronunciation: hai, aji ga gohan ni shimimasu yo
            meaning: Yes, the flavour soaks into the rice.
      difference:
        isSmallTalk: true
        target: あなごとうなぎはどう違いますか？
        pronunciation: anago to unagi wa dō chigaimasu ka
        english: How is conger different from eel?
        responses:
          - target: あなごは海の魚で、あっさりしています。
            pronunciation: anago wa umi no sakana de, assari shite imasu
            meaning: Conger is a sea fish, and lighter.
          - target: 脂が少なく、香ばしいです。
            pronunciation: abura ga sukunaku, kōbashii desu
            meaning: It’s less fatty, with a toasty flavour.
  okonomimura:
    name: Okonomimura
    localName: お好み村
    kind: Food Hall
    scenario: restaurant
    position: [34.3913, 132.4619]
    matchRadiusM: 50
    note: >-
      About twenty okonomiyaki counters share three floors. The Hiroshima kind is layered, with cabbage, noodles and egg, and is cooked for
      you. Choose a stall and stay with it.
    phrases:
      standard:
        target: 肉玉そばを一枚ください。
        pronunciation: nikutama soba o ichimai kudasai
        audioText: にくたまそばを一枚ください。
        english: One with pork, egg and noodles, please.
        responses:
          - target: イカ天は入れる？
            pronunciation: ikaten wa ireru
            meaning: Do you want squid crisps in it?
          - target: 十五分くらいかかるけえね。
            pronunciation: jūgofun kurai kakaru kē ne
            audioText: じゅうごふんくらいかかるけえね。
            meaning: It’ll be about fifteen minutes.
      udon:
        target: そばをうどんに替えられますか？
        pronunciation: soba o udon ni kaeraremasu ka
        english: Can I swap the thin noodles for udon?
        responses:
          - target: できるよ。値段は同じ。
            pronunciation: dekiru yo. nedan wa onaji
            meaning: Sure, same price.
          - target: 半玉にもできますよ。
            pronunciation: hantama ni mo dekimasu yo
            audioText: ハンタマにもできますよ。
            meaning: You can have a half portion too.
      oysters:
        target: 上に牡蠣をのせてください。
        pronunciation: ue ni kaki o nosete kudasai
        audioText: 上にかきをのせてください。
        english: Please put oysters on top.
        responses:
          - target: ねぎもかけようか？
            pronunciation: negi mo kakeyō ka
            meaning: Spring onion as well?
          - target: 今日は牡蠣が入ってないんよ。
            pronunciation: kyō wa kaki ga haitte nai n yo
            audioText: 今日はカキが入ってないんよ。
            meaning: We’ve no oysters in today.
      floors:
        isSmallTalk: true
        target: ほかの階のお店も同じ味ですか？
        pronunciation: hoka no kai no omise mo onaji aji desu ka
        english: Do the stalls on other floors taste the same?
        responses:
          - target: 焼き方が店ごとに違うんよ。
            pronunciation: yakikata ga mise goto ni chigau n yo
            audioText: 焼きかたが店ごとに違うんよ。
            meaning: Every stall cooks it differently.
          - target: うちが一番よ。座って！
            pronunciation: uchi ga ichiban yo. suwatte
            meaning: Ours is the best. Sit down!
  mitchan:
    name: Mitchan Sōhonten Hatchōbori
    localName: みっちゃん総本店 八丁堀本店
    scenario: restaurant
    position: [34.3961, 132.4636]
    matchRadiusM: 60
    note: >-
      Mitchan began as a stall in 1950 and helped to give Hiroshima okonomiyaki its present form. Ask for “soba niku tama”, with noodles,
      pork and egg, and never call it “Hiroshima-yaki”. At the griddle, cut off a little at a time with the spatula.
    phrases:
      special:
        target: 特製スペシャルには何が入っていますか？
        pronunciation: tokusei supesharu ni wa nani ga haitte imasu ka
        audioText: 特製スペシャルにはなにが入っていますか？
        english: What’s in the house special?
        responses:
          - target: いか、えび、お餅などです。
            pronunciation: ika, ebi, omochi nado desu
            meaning: Squid, prawn, rice cake and more.
          - target: 定番に海鮮を足したものです。
            pronunciation: teiban ni kaisen o tashita mono desu
            meaning: It’s the classic with seafood added.
      griddle:
        target: 鉄板の前の席で食べたいです。
        pronunciation: teppan no mae no seki de tabetai desu
        english: I’d like to eat at the griddle.
        responses:
          - target: 少しお待ちいただければご案内します。
            pronunciation: sukoshi omachi itadakereba goannai shimasu
            meaning: You can if you wait a little.
          - target: 縁も熱いのでご注意ください。
            pronunciation: fuchi mo atsui node gochūi kudasai
            audioText: ふちも熱いのでご注意ください。
            meaning: Careful, the edge is hot too.
      cut:
        target: ヘラでうまく切るこつはありますか？
        pronunciation: hera de umaku kiru kotsu wa arimasu ka
        audioText: ヘラでうまく切るコツはありますか？
        english: Is there a knack to cutting it with the spatula?
        responses:
          - target: 角を立てて、上から押してください。
            pronunciation: kado o tatete, ue kara oshite kudasai
            audioText: かどを立てて、上から押してください。
            meaning: Use the corner and press straight down.
          - target: こちらで切ってお出ししましょうか？
            pronunciation: kochira de kitte odashi shimashō ka
            meaning: Shall we cut it for you?
      sauce:
        target: ここのお好みソースは買えますか？
        pronunciation: koko no okonomi sōsu wa kaemasu ka
        english: Can I buy your okonomiyaki sauce?
        responses:
          - target: レジでボトルを売っています。
            pronunciation: reji de botoru o utte imasu
            meaning: We sell bottles at the till.
          - target: はい、開けたら冷蔵してください。
            pronunciation: hai, aketara reizō shite kudasai
            meaning: Yes, refrigerate it once opened.
  momijido:
    name: Momijidō
    localName: 紅葉堂 本店
    kind: Sweet Shop
    scenario: bakery
    position: [34.2985, 132.3218]
    matchRadiusM: 60
    note: >-
      On Miyajima’s shopping street, this long-established maker of maple-leaf cakes is known for deep-frying them on a stick. Eat inside,
      or the deer will help you.
    phrases:
      fried:
        target: 揚げもみじのクリームをください。
        pronunciation: agemomiji no kurīmu o kudasai
        english: A fried maple cake with custard, please.
        responses:
          - target: 今から揚げますね。
            pronunciation: ima kara agemasu ne
            meaning: I’ll fry it now.
          - target: 番号でお呼びします。
            pronunciation: bangō de oyobi shimasu
            meaning: We’ll call your number.
      fillings:
        target: もみじまんじゅうは何種類ありますか？
        pronunciation: momiji manjū wa nanshurui arimasu ka
        audioText: もみじまんじゅうは、なんしゅるいありますか？
        english: How many kinds of maple cake are there?
        responses:
          - target: あんこ、チーズ、抹茶などです。
            pronunciation: anko, chīzu, matcha nado desu
            meaning: Bean paste, cheese, matcha and others.
          - target: 瀬戸内レモンもありますよ。
            pronunciation: setouchi remon mo arimasu yo
            meaning: There’s local lemon too.
      take-home:
        target: 揚げたものはお土産にできますか？
        pronunciation: ageta mono wa omiyage ni dekimasu ka
        english: Can I take the fried ones home?
        responses:
          - target: 揚げたてをここでどうぞ。
            pronunciation: agetate o koko de dōzo
            meaning: They’re meant to be eaten here, fresh.
          - target: お土産には普通のもみじがいいですよ。
            pronunciation: omiyage ni wa futsū no momiji ga ii desu yo
            meaning: The ordinary ones are better for gifts.
      deer:
        target: 鹿が来ない所で食べられますか？
        pronunciation: shika ga konai tokoro de taberaremasu ka
        english: Is there somewhere to eat away from the deer?
        responses:
          - target: 奥のベンチへどうぞ。
            pronunciation: oku no benchi e dōzo
            meaning: Use the benches at the back.
          - target: 店の中なら安心です。餌はあげないでくださいね。
            pronunciation: mise no naka nara anshin desu. esa wa agenaide kudasai ne
            audioText: 店の中なら安心です。エサはあげないでくださいね。
            meaning: You’re safe inside. Please don’t feed them.
  shukkeien:
    name: Shukkei-en
    localName: 縮景園
    kind: Garden
    scenario: outdoor_sight
    position: [34.4004, 132.4675]
    matchRadiusM: 150
    note: >-
      Laid out for the local lord in 1620, this garden of shrunken scenery was devastated by the bomb and patiently restored. Allow forty
      minutes to circle the pond, and pause quietly at the memorial to those who died here. Ask for “koi no esa” rather than giving the carp
      your own food.
    phrases:
      museum:
        target: 県立美術館へ庭から入れますか？
        pronunciation: kenritsu bijutsukan e niwa kara hairemasu ka
        audioText: 県立美術館へ庭からハイれますか？
        english: Can I enter the prefectural art museum from the garden?
        responses:
          - target: はい、連絡口があります。
            pronunciation: hai, renrakuguchi ga arimasu
            audioText: はい、れんらくぐちがあります。
            meaning: Yes, there’s a connecting door.
          - target: 今日は美術館がお休みです。
            pronunciation: kyō wa bijutsukan ga oyasumi desu
            meaning: The museum is closed today.
      bridge:
        target: 真ん中の丸い橋は渡れますか？
        pronunciation: mannaka no marui hashi wa wataremasu ka
        english: Can I cross the humped bridge in the middle?
        responses:
          - target: はい、急なのでゆっくりどうぞ。
            pronunciation: hai, kyū na node yukkuri dōzo
            meaning: Yes, but slowly, as it’s steep.
          - target: はい、原爆にも耐えた橋です。
            pronunciation: hai, genbaku ni mo taeta hashi desu
            meaning: Yes. It withstood the bomb.
      ginkgo:
        target: 被爆したイチョウはどこですか？
        pronunciation: hibaku shita ichō wa doko desu ka
        english: Where is the ginkgo that survived the bomb?
        responses:
          - target: 傾いている大きな木です。
            pronunciation: katamuite iru ōkina ki desu
            meaning: It’s the big leaning tree.
          - target: 地図のここです。札が付いています。
            pronunciation: chizu no koko desu. fuda ga tsuite imasu
            audioText: 地図のここです。ふだが付いています。
            meaning: Here on the map. It has a label.
      carp:
        target: 鯉の餌は売っていますか？
        pronunciation: koi no esa wa utte imasu ka
        audioText: こいのエサは売っていますか？
        english: Do you sell food for the carp?
        responses:
          - target: 入口の売店にあります。
            pronunciation: iriguchi no baiten ni arimasu
            meaning: At the shop by the entrance.
          - target: 今日の分は売り切れました。
            pronunciation: kyō no bun wa urikiremashita
            meaning: We’ve sold out today.
  hiroshima-station:
    name: Hiroshima Station
    localName: 広島駅
    scenario: train_station
    position: [34.3976, 132.4754]
    matchRadiusM: 220
    note: >-
      Bullet trains and sightseeing buses use the north side, and trams leave from the south. For Miyajima, ask for the JR train to
      “Miyajimaguchi”, which is much quicker than the tram. For the Peace Park, the tram stop is “Genbaku Dōmu-mae”.
    phrases:
      tram:
        target: 原爆ドームへ行く路面電車は何番ですか？
        pronunciation: genbaku dōmu e iku romen densha wa nanban desu ka
        audioText: 原爆ドームへ行く路面電車はなんばんですか？
        english: Which tram goes to the Atomic Bomb Dome?
        responses:
          - target: 二番か六番です。
            pronunciation: niban ka rokuban desu
            meaning: Number two or six.
          - target: 一番は行かないので、ご注意ください。
            pronunciation: ichiban wa ikanai node, gochūi kudasai
            meaning: Take care, as number one doesn’t.
      miyajima:
        target: 宮島口へは山陽本線でいいですか？
        pronunciation: miyajimaguchi e wa san’yō honsen de ii desu ka
        audioText: ミヤジマグチへは山陽本線でいいですか？
        english: Is the San’yō line right for Miyajimaguchi?
        responses:
          - target: はい、岩国方面で三十分ほどです。
            pronunciation: hai, iwakuni hōmen de sanjuppun hodo desu
            audioText: はい、岩国方面でさんじゅっぷんほどです。
            meaning: Yes, about thirty minutes towards Iwakuni.
          - target: はい、一番線からです。
            pronunciation: hai, ichibansen kara desu
            meaning: Yes, from platform one.
      loop-bus:
        target: 観光循環バスはどちらの出口ですか？
        pronunciation: kankō junkan basu wa dochira no deguchi desu ka
        english: Which exit is for the sightseeing loop bus?
        responses:
          - target: 新幹線口です。
            pronunciation: shinkansenguchi desu
            audioText: しんかんせんぐちです。
            meaning: The Shinkansen exit.
          - target: 北側です。赤いバスですよ。
            pronunciation: kitagawa desu. akai basu desu yo
            meaning: The north side. It’s a red bus.
      carp:
        target: カープの球場まで歩けますか？
        pronunciation: kāpu no kyūjō made arukemasu ka
        english: Can I walk to the Carp baseball stadium?
        responses:
          - target: 線路沿いに十分ほどです。
            pronunciation: senrozoi ni juppun hodo desu
            audioText: 線路沿いにじゅっぷんほどです。
            meaning: About ten minutes along the tracks.
          - target: 赤い服の人について行けば着きますよ。
            pronunciation: akai fuku no hito ni tsuite ikeba tsukimasu yo
            meaning: Just follow the people in red.
  hiroshima-airport:
    name: Hiroshima Airport
    localName: 広島空港
    scenario: airport
    position: [34.44, 132.919]
    matchRadiusM: 1200
    note: >-
      The airport lies in the hills about fifty kilometres east of the city and has no railway station. Ask for the “rimujin basu”, and say
      “Hiroshima-eki” for the station or “basu sentā” for the Peace Park area. Coaches are timed to meet flights, so go straight out.
    phrases:
      coach:
        target: 平和公園に近いのはどのバスですか？
        pronunciation: heiwa kōen ni chikai no wa dono basu desu ka
        english: Which coach goes nearest the Peace Park?
        responses:
          - target: 広島バスセンター行きです。
            pronunciation: hiroshima basu sentā yuki desu
            audioText: 広島バスセンターゆきです。
            meaning: The one for Hiroshima Bus Centre.
          - target: 一番乗り場から一時間ほどです。
            pronunciation: ichiban noriba kara ichijikan hodo desu
            audioText: 一番のりばから一時間ほどです。
            meaning: From stand one. It takes about an hour.
      motorway:
        target: 高速道路が通行止めの時はどう行きますか？
        pronunciation: kōsoku dōro ga tsūkōdome no toki wa dō ikimasu ka
        english: How do I get to town if the motorway is closed?
        responses:
          - target: 白市駅までバスで、そこからJRです。
            pronunciation: shiraichi eki made basu de, soko kara jeiāru desu
            audioText: しらいち駅までバスで、そこからJRです。
            meaning: By bus to Shiraichi station, then JR.
          - target: 臨時の案内をお待ちください。
            pronunciation: rinji no annai o omachi kudasai
            meaning: Please wait for an announcement.
      onomichi:
        target: 尾道へはどう行くのが早いですか？
        pronunciation: onomichi e wa dō iku no ga hayai desu ka
        audioText: オノミチへはどう行くのが早いですか？
        english: What’s the quickest way to Onomichi?
        responses:
          - target: 三原駅までバスで、電車に乗り換えです。
            pronunciation: mihara eki made basu de, densha ni norikae desu
            audioText: ミハラ駅までバスで、電車に乗り換えです。
            meaning: Bus to Mihara station, then a train.
          - target: 本数が少ないので、時刻表をどうぞ。
            pronunciation: honsū ga sukunai node, jikokuhyō o dōzo
            meaning: Services are few, so take a timetable.
      fog:
        isSmallTalk: true
        target: 霧で着陸できないことはありますか？
        pronunciation: kiri de chakuriku dekinai koto wa arimasu ka
        english: Does fog ever stop planes landing?
        responses:
          - target: 山の上なので、時々ございます。
            pronunciation: yama no ue na node, tokidoki gozaimasu
            meaning: Sometimes, as we’re up in the hills.
          - target: 本日は問題ございません。
            pronunciation: honjitsu wa mondai gozaimasen
            meaning: There’s no problem today.
  iwaso:
    name: Iwasō
    localName: 岩惣
    kind: Ryokan
    scenario: hotel
    position: [34.2952, 132.3218]
    matchRadiusM: 80
    note: >-
      This inn has stood at the entrance to Miyajima’s maple valley since 1854. Staying the night gives you the island after the day
      visitors leave. Shops close early, so book dinner.
    phrases:
      pick-up:
        target: 桟橋まで迎えに来てもらえますか？
        pronunciation: sanbashi made mukae ni kite moraemasu ka
        english: Could you collect me from the ferry pier?
        responses:
          - target: 船に乗る前にお電話ください。
            pronunciation: fune ni noru mae ni odenwa kudasai
            meaning: Ring us before you board.
          - target: はい、十分ほどで参ります。
            pronunciation: hai, juppun hodo de mairimasu
            audioText: はい、じゅっぷんほどで参ります。
            meaning: Yes, we’ll be about ten minutes.
      cottage:
        target: もみじ谷の離れに泊まれますか？
        pronunciation: momijidani no hanare ni tomaremasu ka
        audioText: もみじだにの離れに泊まれますか？
        english: Can I stay in a cottage in the maple valley?
        responses:
          - target: 一棟空いております。
            pronunciation: hitomune aite orimasu
            audioText: ひとむねあいております。
            meaning: One is available.
          - target: 秋は一年前から埋まります。
            pronunciation: aki wa ichinen mae kara umarimasu
            meaning: Autumn fills up a year ahead.
      stroll:
        target: 夕食後に浴衣で鳥居を見に行けますか？
        pronunciation: yūshokugo ni yukata de torii o mi ni ikemasu ka
        english: Can I go to see the gate in my robe after dinner?
        responses:
          - target: はい、下駄をご用意します。
            pronunciation: hai, geta o goyōi shimasu
            meaning: Yes, we’ll put out wooden sandals.
          - target: 冷えますので羽織をどうぞ。
            pronunciation: hiemasu node haori o dōzo
            meaning: It gets chilly, so take a jacket.
      deer:
        isSmallTalk: true
        target: 露天風呂から鹿が見えますか？
        pronunciation: rotenburo kara shika ga miemasu ka
        english: Can you see deer from the outdoor bath?
        responses:
          - target: 朝、川によく来ますよ。
            pronunciation: asa, kawa ni yoku kimasu yo
            meaning: They often come to the stream in the morning.
          - target: 運がよければご覧になれます。
            pronunciation: un ga yokereba goran ni naremasu
            meaning: If you’re lucky.
