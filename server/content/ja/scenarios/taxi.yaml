note: >-
  The driver opens and closes the rear left door for you, so stand clear and leave it alone. A red 空車 sign means the taxi is free. Show your
  destination in Japanese or on a map, wear your seat belt, and pay the meter with no tip.
sections:
  Booking:
    ask-call-taxi:
      intent: ask_call_taxi
      target: タクシーを呼んでいただけますか？
      pronunciation: takushī o yonde itadakemasu ka
      english: Could you call me a taxi?
      responses:
        - target: はい、すぐお呼びします。
          pronunciation: hai, sugu oyobi shimasu
          meaning: Yes, I’ll call one now.
        - target: 今は混んでいて、つかまりません。
          pronunciation: ima wa konde ite, tsukamarimasen
          meaning: It’s busy now, and I can’t get one.
    call:
      target: タクシーを一台お願いします。
      pronunciation: takushī o ichidai onegai shimasu
      english: I’d like a taxi, please.
      responses:
        - target: 十分ほどで参ります。
          pronunciation: juppun hodo de mairimasu
          audioText: じゅっぷんほどで参ります。
          meaning: It’ll be there in about ten minutes.
        - target: ただいま空車がございません。
          pronunciation: tadaima kūsha ga gozaimasen
          meaning: We have no cars free just now.
    book-taxi:
      intent: book_taxi
      target: '{day}の{time}にタクシーをお願いします。'
      pronunciation: '{day} no {time} ni takushī o onegai shimasu'
      english: I’d like a taxi {day} at {time}.
      slots: {day: day, time: time=06:00}
      responses:
        - target: お迎えはどちらですか？
          pronunciation: omukae wa dochira desu ka
          meaning: Where shall we pick you up?
          answers:
            - target: '{address}です。'
              pronunciation: '{address} desu'
              english: At {address}.
              slots: {address: address}
            - target: このホテルの前です。
              pronunciation: kono hoteru no mae desu
              english: In front of this hotel.
        - target: その時間は予約がいっぱいです。
          pronunciation: sono jikan wa yoyaku ga ippai desu
          meaning: We’re fully booked at that time.
    ask-wheelchair-taxi:
      intent: ask_wheelchair_taxi
      target: 車椅子で乗れるタクシーをお願いします。
      pronunciation: kurumaisu de noreru takushī o onegai shimasu
      audioText: くるまいすで乗れるタクシーをお願いします。
      english: I need a taxi that takes a wheelchair.
      responses:
        - target: スロープ付きの車を手配します。
          pronunciation: surōputsuki no kuruma o tehai shimasu
          meaning: I’ll arrange a car with a ramp.
        - target: 車椅子は折りたためますか？
          pronunciation: kurumaisu wa oritatamemasu ka
          audioText: くるまいすは折りたためますか？
          meaning: Does the wheelchair fold?
          answers:
            - target: はい、折りたためます。
              pronunciation: hai, oritatamemasu
              english: Yes, it folds.
            - target: 座ったまま乗る必要があります。
              pronunciation: suwatta mama noru hitsuyō ga arimasu
              english: I need to stay seated in it.
  Finding a taxi:
    rank:
      intent: ask_taxi_rank
      target: タクシー乗り場はどこですか？
      pronunciation: takushī noriba wa doko desu ka
      audioText: タクシーのりばはどこですか？
      english: Where is the taxi rank?
      responses:
        - target: 駅を出て正面です。
          pronunciation: eki o dete shōmen desu
          meaning: Straight ahead as you leave the station.
        - target: この辺は呼ばないと来ません。
          pronunciation: kono hen wa yobanai to kimasen
          audioText: このヘンは呼ばないと来ません。
          meaning: Round here you have to call one.
    free:
      target: 乗ってもいいですか？
      pronunciation: notte mo ii desu ka
      english: May I get in?
      responses:
        - target: どうぞ。ドアを開けます。
          pronunciation: dōzo. doa o akemasu
          meaning: Yes, I’ll open the door.
        - target: 先頭の車にお願いします。
          pronunciation: sentō no kuruma ni onegai shimasu
          meaning: Please take the one at the front.
    booked:
      speakerRole: staff
      target: ご予約のお客様ですか？
      pronunciation: goyoyaku no okyakusama desu ka
      english: Are you the person who booked?
      responses:
        - target: はい、アプリで呼びました。
          pronunciation: hai, apuri de yobimashita
          meaning: Yes, through the app.
        - target: いいえ、違います。
          pronunciation: iie, chigaimasu
          meaning: No, that’s not me.
    five:
      intent: ask_taxi_capacity
      target: '{party}乗れますか？'
      pronunciation: '{party} noremasu ka'
      english: Can you take {party}?
      slots: {party: party}
      responses:
        - target: 四人までです。
          pronunciation: yonin made desu
          audioText: よにんまでです。
          meaning: Four at most.
        - target: ジャンボタクシーを呼びましょうか？
          pronunciation: janbo takushī o yobimashō ka
          meaning: Shall I call a people carrier?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 普通のタクシーに分かれて乗ります。
              pronunciation: futsū no takushī ni wakarete norimasu
              english: We’ll split up into ordinary taxis.
    boot:
      target: トランクを開けてもらえますか？
      pronunciation: toranku o akete moraemasu ka
      english: Could you open the boot?
      responses:
        - target: 私が載せますよ。
          pronunciation: watashi ga nosemasu yo
          meaning: I’ll load it for you.
        - target: 一つは座席に置きますね。
          pronunciation: hitotsu wa zaseki ni okimasu ne
          meaning: One will have to go on the seat.
    wheelchair:
      target: 車椅子のまま乗れますか？
      pronunciation: kurumaisu no mama noremasu ka
      english: Can I travel in my wheelchair?
      responses:
        - target: スロープを出しますのでお待ちください。
          pronunciation: surōpu o dashimasu node omachi kudasai
          meaning: Give me a moment to put out the ramp.
        - target: この車は畳んで積む形になります。
          pronunciation: kono kuruma wa tatande tsumu katachi ni narimasu
          meaning: In this car it has to be folded and stowed.
    child-seat:
      intent: ask_taxi_child_seat
      target: チャイルドシートはありますか？
      pronunciation: chairudo shīto wa arimasu ka
      english: Do you have a child seat?
      responses:
        - target: この車にはありません。
          pronunciation: kono kuruma ni wa arimasen
          meaning: Not in this car.
        - target: ご予約いただければ用意します。
          pronunciation: goyoyaku itadakereba yōi shimasu
          meaning: We can provide one if you book.
    card:
      target: 支払いはカードでもいいですか？
      pronunciation: shiharai wa kādo de mo ii desu ka
      english: Is it all right to pay by card?
      responses:
        - target: カードもスイカも使えます。
          pronunciation: kādo mo suika mo tsukaemasu
          meaning: Cards and Suica are both fine.
        - target: すみません、現金だけなんです。
          pronunciation: sumimasen, genkin dake nan desu
          meaning: Sorry, it’s cash only.
  Setting off:
    where:
      speakerRole: staff
      target: どちらまで行かれますか？
      pronunciation: dochira made ikaremasu ka
      english: Where to?
      responses:
        - target: '{place}までお願いします。'
          pronunciation: '{place} made onegai shimasu'
          meaning: To {place}, please.
          slots: {place: place=hotel}
        - target: 最寄りの駅までお願いします。
          pronunciation: moyori no eki made onegai shimasu
          meaning: The nearest station, please.
    address:
      intent: ride_to_address
      target: '{address}までお願いします。'
      pronunciation: '{address} made onegai shimasu'
      english: To {address}, please.
      slots: {address: address}
      responses:
        - target: ナビに入れますね。
          pronunciation: nabi ni iremasu ne
          audioText: ナビにいれますね。
          meaning: I’ll put it in the satnav.
        - target: そこの電話番号は分かりますか？
          pronunciation: soko no denwa bangō wa wakarimasu ka
          meaning: Do you know their phone number?
          answers:
            - target: はい、この番号です。
              pronunciation: hai, kono bangō desu
              english: Yes, it’s this number.
            - target: 分かりません。
              pronunciation: wakarimasen
              english: I don’t know.
    estimate:
      intent: ask_taxi_fare
      target: だいたいいくらかかりますか？
      pronunciation: daitai ikura kakarimasu ka
      english: Roughly how much will it be?
      responses:
        - target: 二千円くらいですね。
          pronunciation: nisen en kurai desu ne
          meaning: About two thousand yen.
        - target: 道の混み具合によります。
          pronunciation: michi no komiguai ni yorimasu
          meaning: It depends on the traffic.
    time:
      answerInput: number
      target: 何分くらいで着きますか？
      pronunciation: nanpun kurai de tsukimasu ka
      audioText: なんぷんくらいで着きますか？
      english: About how long will it take?
      responses:
        - target: 十五分くらいです。
          pronunciation: jūgofun kurai desu
          audioText: じゅうごふんくらいです。
          meaning: About fifteen minutes.
        - target: この時間は四十分かかります。
          pronunciation: kono jikan wa yonjuppun kakarimasu
          audioText: この時間はよんじゅっぷんかかります。
          meaning: Forty minutes at this time of day.
    flat-fare:
      answerInput: price
      target: 空港まで定額で行けますか？
      pronunciation: kūkō made teigaku de ikemasu ka
      english: Is there a fixed fare to the airport?
      responses:
        - target: はい、高速代は別です。
          pronunciation: hai, kōsokudai wa betsu desu
          meaning: Yes, with tolls on top.
        - target: 定額は事前予約が必要です。
          pronunciation: teigaku wa jizen yoyaku ga hitsuyō desu
          meaning: The fixed fare has to be booked ahead.
    motorway:
      speakerRole: staff
      target: 高速を使ってもよろしいですか？
      pronunciation: kōsoku o tsukatte mo yoroshii desu ka
      english: Shall I take the toll motorway?
      responses:
        - target: はい、使ってください。
          pronunciation: hai, tsukatte kudasai
          meaning: Yes, please do.
        - target: 下の道でお願いします。
          pronunciation: shita no michi de onegai shimasu
          meaning: Ordinary roads, please.
    route:
      speakerRole: staff
      target: ご希望のルートはございますか？
      pronunciation: gokibō no rūto wa gozaimasu ka
      english: Do you have a preferred route?
      responses:
        - target: お任せします。
          pronunciation: omakase shimasu
          meaning: I’ll leave it to you.
        - target: 一番早い道でお願いします。
          pronunciation: ichiban hayai michi de onegai shimasu
          meaning: The quickest way, please.
    belt:
      speakerRole: staff
      target: シートベルトをお締めください。
      pronunciation: shītoberuto o oshime kudasai
      english: Please fasten your seat belt.
      responses:
        - target: はい、締めました。
          pronunciation: hai, shimemashita
          meaning: It’s fastened.
        - target: バックルが見つかりません。
          pronunciation: bakkuru ga mitsukarimasen
          meaning: I can’t find the buckle.
    short:
      target: 近くてすみませんが、いいですか？
      pronunciation: chikakute sumimasen ga, ii desu ka
      english: Sorry, it’s not far. Is that all right?
      responses:
        - target: もちろん、お気になさらず。
          pronunciation: mochiron, oki ni nasarazu
          meaning: Of course, don’t worry about it.
        - target: そこなら歩いて二分ですよ。
          pronunciation: soko nara aruite nifun desu yo
          audioText: そこなら歩いてにふんですよ。
          meaning: That’s only two minutes on foot.
    charter:
      target: 三時間貸し切りにできますか？
      pronunciation: sanjikan kashikiri ni dekimasu ka
      english: Can I hire you for three hours?
      responses:
        - target: はい、時間制の料金があります。
          pronunciation: hai, jikansei no ryōkin ga arimasu
          meaning: Yes, there’s an hourly rate.
        - target: 会社に確認しますね。
          pronunciation: kaisha ni kakunin shimasu ne
          meaning: I’ll check with the office.
    ride-to-place:
      intent: ride_to_place
      target: '{place}まで行ってください。'
      pronunciation: '{place} made itte kudasai'
      audioText: '{place}までいってください。'
      english: To {place}, please.
      slots: {place: place=airport}
      responses:
        - target: かしこまりました。
          pronunciation: kashikomarimashita
          meaning: Certainly.
        - target: 場所を地図で見せてもらえますか？
          pronunciation: basho o chizu de misete moraemasu ka
          meaning: Could you show me where on a map?
          answers:
            - target: はい、ここです。
              pronunciation: hai, koko desu
              english: Yes, it’s here.
            - target: 住所ならあります。
              pronunciation: jūsho nara arimasu
              english: I have the address instead.
    ask-taxi-meter:
      intent: ask_taxi_meter
      target: メーターを使ってもらえますか？
      pronunciation: mētā o tsukatte moraemasu ka
      english: Could you put the meter on?
      responses:
        - target: はい、今入れます。
          pronunciation: hai, ima iremasu
          audioText: はい、今いれます。
          meaning: Yes, I’m starting it now.
        - target: この区間は定額です。
          pronunciation: kono kukan wa teigaku desu
          meaning: This route has a fixed fare.
  On the way:
    hurry:
      target: 九時の電車に間に合いますか？
      pronunciation: kuji no densha ni ma ni aimasu ka
      audioText: くじの電車に間に合いますか？
      english: Will we make the nine o’clock train?
      responses:
        - target: 余裕で着きますよ。
          pronunciation: yoyū de tsukimasu yo
          meaning: With time to spare.
        - target: ぎりぎりですね。
          pronunciation: girigiri desu ne
          meaning: It’ll be tight.
    two-stops:
      target: 途中で一人降ります。
      pronunciation: tochū de hitori orimasu
      audioText: 途中でひとり降ります。
      english: One of us is getting out on the way.
      responses:
        - target: どの辺りですか？
          pronunciation: dono atari desu ka
          meaning: Whereabouts?
          answers:
            - target: '{place}の近くです。'
              pronunciation: '{place} no chikaku desu'
              english: Near {place}.
              slots: {place: place}
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
        - target: では、そちらへ先に寄ります。
          pronunciation: dewa, sochira e saki ni yorimasu
          meaning: I’ll go there first, then.
    cash-stop:
      target: コンビニに寄ってもらえますか？
      pronunciation: konbini ni yotte moraemasu ka
      english: Could you stop at a convenience store?
      responses:
        - target: この先にありますよ。
          pronunciation: kono saki ni arimasu yo
          meaning: There’s one just ahead.
        - target: メーターは動いたままになります。
          pronunciation: mētā wa ugoita mama ni narimasu
          meaning: The meter will keep running.
    window:
      target: 窓を開けてもいいですか？
      pronunciation: mado o akete mo ii desu ka
      english: May I open the window?
      responses:
        - target: どうぞ。暑いですか？
          pronunciation: dōzo. atsui desu ka
          meaning: Go ahead. Are you hot?
          answers:
            - target: はい、少し暑いです。
              pronunciation: hai, sukoshi atsui desu
              english: Yes, a little.
            - target: 外の空気を吸いたいだけです。
              pronunciation: soto no kūki o suitai dake desu
              english: I’d just like some fresh air.
        - target: こちらで開けますね。
          pronunciation: kochira de akemasu ne
          meaning: I’ll open it from here.
    carsick:
      intent: ask_pull_over
      target: 車に酔いました。少し止めてください。
      pronunciation: kuruma ni yoimashita. sukoshi tomete kudasai
      english: I feel carsick. Please stop for a moment.
      responses:
        - target: すぐ脇に寄せます。
          pronunciation: sugu waki ni yosemasu
          meaning: I’ll pull over right away.
        - target: この袋を使ってください。
          pronunciation: kono fukuro o tsukatte kudasai
          meaning: Use this bag.
    food-tip:
      target: 運転手さんのおすすめの店はありますか？
      pronunciation: untenshu-san no osusume no mise wa arimasu ka
      english: Is there a place you’d recommend to eat?
      responses:
        - target: 駅裏の定食屋がうまいですよ。
          pronunciation: ekiura no teishokuya ga umai desu yo
          audioText: えきうらの定食屋がうまいですよ。
          meaning: The diner behind the station is great.
        - target: 何が食べたいですか？
          pronunciation: nani ga tabetai desu ka
          audioText: なにが食べたいですか？
          meaning: What do you fancy?
          answers:
            - target: '{meal}がいいです。'
              pronunciation: '{meal} ga ii desu'
              english: '{meal}, ideally.'
              slots: {meal: meal}
            - target: 地元の料理が食べたいです。
              pronunciation: jimoto no ryōri ga tabetai desu
              english: I’d like local food.
    building:
      target: あの建物は何ですか？
      pronunciation: ano tatemono wa nan desu ka
      audioText: あの建物はなんですか？
      english: What’s that building?
      responses:
        - target: 市役所です。
          pronunciation: shiyakusho desu
          meaning: The city hall.
        - target: 最近できたホテルですね。
          pronunciation: saikin dekita hoteru desu ne
          meaning: It’s a new hotel.
    left:
      target: 次の信号を左へお願いします。
      pronunciation: tsugi no shingō o hidari e onegai shimasu
      english: Left at the next lights, please.
      responses:
        - target: 左ですね。
          pronunciation: hidari desu ne
          meaning: Left it is.
        - target: 一方通行なので、その次を曲がります。
          pronunciation: ippō tsūkō na node, sono tsugi o magarimasu
          meaning: It’s one-way, so I’ll take the one after.
    straight:
      target: もう少しまっすぐ行ってください。
      pronunciation: mō sukoshi massugu itte kudasai
      audioText: もう少しまっすぐいってください。
      english: A little further straight on, please.
      responses:
        - target: 止める所で言ってください。
          pronunciation: tomeru tokoro de itte kudasai
          meaning: Tell me where to stop.
        - target: この先は車が入れません。
          pronunciation: kono saki wa kuruma ga hairemasen
          audioText: この先は車がハイレません。
          meaning: Cars can’t go any further.
    change-destination:
      target: 行き先を変えてもいいですか？
      pronunciation: ikisaki o kaete mo ii desu ka
      audioText: いきさきを変えてもいいですか？
      english: May I change the destination?
      responses:
        - target: はい、どちらへ？
          pronunciation: hai, dochira e
          meaning: Yes, where to?
          answers:
            - target: '{place}までお願いします。'
              pronunciation: '{place} made onegai shimasu'
              english: To {place}, please.
              slots: {place: place}
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
        - target: 一度止めて伺いますね。
          pronunciation: ichido tomete ukagaimasu ne
          meaning: Let me pull over first.
    ask-drive-slower:
      intent: ask_drive_slower
      target: もう少しゆっくり走ってもらえますか？
      pronunciation: mō sukoshi yukkuri hashitte moraemasu ka
      english: Could you slow down, please?
      responses:
        - target: 失礼しました。速度を落とします。
          pronunciation: shitsurei shimashita. sokudo o otoshimasu
          meaning: I’m sorry. I’ll slow down.
        - target: ご気分が悪いですか？
          pronunciation: gokibun ga warui desu ka
          meaning: Are you feeling unwell?
          answers:
            - target: はい、少し酔いました。
              pronunciation: hai, sukoshi yoimashita
              english: Yes, I’m a little carsick.
            - target: いいえ、大丈夫です。
              pronunciation: iie, daijōbu desu
              english: No, I’m fine.
  Arriving and paying:
    here:
      speakerRole: staff
      target: この辺りでよろしいですか？
      pronunciation: kono atari de yoroshii desu ka
      english: Is around here all right?
      responses:
        - target: はい、ここで降ります。
          pronunciation: hai, koko de orimasu
          meaning: Yes, I’ll get out here.
        - target: 入口の前までお願いします。
          pronunciation: iriguchi no mae made onegai shimasu
          meaning: Up to the entrance, please.
    stop:
      intent: ask_stop_here
      target: ここで止めてください。
      pronunciation: koko de tomete kudasai
      english: Please stop here.
      responses:
        - target: はい、止めます。
          pronunciation: hai, tomemasu
          meaning: Right, stopping.
        - target: 交差点を過ぎてから止めますね。
          pronunciation: kōsaten o sugite kara tomemasu ne
          meaning: I’ll stop once we’re past the junction.
    wait:
      intent: ask_taxi_wait
      target: ここで{minutes}待っていてもらえますか？
      pronunciation: koko de {minutes} matte ite moraemasu ka
      english: Could you wait here for {minutes}?
      slots: {minutes: minutes=5}
      responses:
        - target: 待ち料金がかかりますが、いいですよ。
          pronunciation: machi ryōkin ga kakarimasu ga, ii desu yo
          meaning: Yes, though there’s a waiting charge.
        - target: ここは停車できないんです。
          pronunciation: koko wa teisha dekinai n desu
          meaning: I’m not allowed to wait here.
    how-much:
      answerInput: price
      target: おいくらですか？
      pronunciation: oikura desu ka
      english: How much do I owe you?
      responses:
        - target: 千八百円です。
          pronunciation: sen happyaku en desu
          meaning: 1,800 yen.
        - target: 高速代込みで五千円です。
          pronunciation: kōsokudai komi de gosen en desu
          meaning: Five thousand yen with the tolls.
    change:
      target: 五千円札でお釣りはありますか？
      pronunciation: gosen en satsu de otsuri wa arimasu ka
      english: Do you have change for a five-thousand-yen note?
      responses:
        - target: はい、ありますよ。
          pronunciation: hai, arimasu yo
          meaning: Yes, I do.
        - target: 小銭が多くなりますが、いいですか？
          pronunciation: kozeni ga ōku narimasu ga, ii desu ka
          meaning: It’ll be mostly coins. Is that all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: カードでお願いします。
              pronunciation: kādo de onegai shimasu
              english: By card, please.
    receipt:
      target: レシートをください。
      pronunciation: reshīto o kudasai
      english: A receipt, please.
      responses:
        - target: どうぞ。お忘れ物のないように。
          pronunciation: dōzo. owasuremono no nai yō ni
          meaning: Here. Don’t leave anything behind.
        - target: アプリに届きます。
          pronunciation: apuri ni todokimasu
          meaning: It’ll come through the app.
    pick-up:
      target: 帰りも迎えに来てもらえますか？
      pronunciation: kaeri mo mukae ni kite moraemasu ka
      english: Could you pick me up afterwards?
      responses:
        - target: 何時にしましょう？
          pronunciation: nanji ni shimashō
          audioText: なんじにしましょう？
          meaning: What time?
          answers:
            - target: '{time}でお願いします。'
              pronunciation: '{time} de onegai shimasu'
              english: At {time}, please.
              slots: {time: time}
            - target: 終わったら電話します。
              pronunciation: owattara denwa shimasu
              english: I’ll ring when I’ve finished.
        - target: この番号にお電話ください。
          pronunciation: kono bangō ni odenwa kudasai
          meaning: Ring this number.
    leave-tip:
      intent: leave_tip
      target: お釣りは結構です。
      pronunciation: otsuri wa kekkō desu
      english: Keep the change.
      responses:
        - target: 恐れ入ります。ありがとうございます。
          pronunciation: osoreirimasu. arigatō gozaimasu
          meaning: That’s very kind. Thank you.
        - target: いえいえ、お受け取りください。
          pronunciation: ieie, ouketori kudasai
          meaning: No, no, please take your change.
    ask-wait-until-inside:
      intent: ask_wait_until_inside
      target: 私が中に入るまで待っていてください。
      pronunciation: watashi ga naka ni hairu made matte ite kudasai
      audioText: わたしがなかに、はいるまで待っていてください。
      english: Please wait until I’m inside.
      responses:
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
        - target: ここには長く止められません。
          pronunciation: koko ni wa nagaku tomeraremasen
          meaning: I can’t stop here for long.
  Problems:
    wrong-place:
      target: ここではないようです。
      pronunciation: koko de wa nai yō desu
      english: This doesn’t seem to be the place.
      responses:
        - target: 地図をもう一度見せてください。
          pronunciation: chizu o mō ichido misete kudasai
          meaning: Show me the map again.
        - target: 入口は裏側ですね。
          pronunciation: iriguchi wa uragawa desu ne
          meaning: The entrance is round the back.
    higher:
      target: メーターより高いのはなぜですか？
      pronunciation: mētā yori takai no wa naze desu ka
      english: Why is it more than the meter?
      responses:
        - target: 迎車料金が入っています。
          pronunciation: geisha ryōkin ga haitte imasu
          audioText: げいしゃ料金が入っています。
          meaning: It includes the call-out fee.
        - target: 高速代の分です。
          pronunciation: kōsokudai no bun desu
          meaning: That’s the motorway toll.
    speak-host:
      target: 宿の人と電話で話してもらえますか？
      pronunciation: yado no hito to denwa de hanashite moraemasu ka
      english: Could you speak to my hotel on the phone?
      responses:
        - target: 止めてから代わりますね。
          pronunciation: tomete kara kawarimasu ne
          meaning: I’ll take it once I’ve stopped.
        - target: スピーカーにしてください。
          pronunciation: supīkā ni shite kudasai
          meaning: Put it on speaker.
    left-item:
      intent: report_left_in_taxi
      target: タクシーに{belonging}を忘れました。
      pronunciation: takushī ni {belonging} o wasuremashita
      english: I left my {belonging} in a taxi.
      slots: {belonging: portable_belonging=wallet}
      responses:
        - target: レシートの車両番号を教えてください。
          pronunciation: reshīto no sharyō bangō o oshiete kudasai
          meaning: Give me the car number on your receipt.
        - target: 営業所で保管しています。
          pronunciation: eigyōsho de hokan shite imasu
          meaning: We’re holding it at the depot.
    dispute-taxi-fare:
      intent: dispute_taxi_fare
      target: 最初に聞いた金額より高いです。
      pronunciation: saisho ni kiita kingaku yori takai desu
      english: That’s more than I was told at the start.
      responses:
        - target: 高速代が別にかかっています。
          pronunciation: kōsokudai ga betsu ni kakatte imasu
          meaning: The motorway toll is on top.
        - target: 失礼しました。確認します。
          pronunciation: shitsurei shimashita. kakunin shimasu
          meaning: I’m sorry. I’ll check.
