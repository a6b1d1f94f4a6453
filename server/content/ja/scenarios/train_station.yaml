note: >-
  Express trains need two tickets, the basic fare and a supplement, and both go into the gate together. Keep your ticket, as you need it to get out. Staff at the window beside the gates sort out most problems; on the platform, queue at the marks and let people off first.
sections:
  Tickets:
    office:
      target: 切符の窓口はどこですか？
      pronunciation: kippu no madoguchi wa doko desu ka
      english: Where is the ticket office?
      responses:
        - target: 改札の右手です。
          pronunciation: kaisatsu no migite desu
          meaning: To the right of the gates.
        - target: この駅は券売機のみです。
          pronunciation: kono eki wa kenbaiki nomi desu
          meaning: This station only has machines.
    where-to:
      speakerRole: staff
      target: どちらまでご利用ですか？
      pronunciation: dochira made goriyō desu ka
      english: Where are you travelling to?
      responses:
        - target: 京都までです。
          pronunciation: kyōto made desu
          meaning: To Kyoto.
        - target: この駅までお願いします。
          pronunciation: kono eki made onegai shimasu
          meaning: To this station, please.
    single-return:
      speakerRole: staff
      target: 片道ですか、往復ですか？
      pronunciation: katamichi desu ka, ōfuku desu ka
      english: One way, or there and back?
      responses:
        - target: 片道です。
          pronunciation: katamichi desu
          meaning: One way.
        - target: 帰りの切符もお願いします。
          pronunciation: kaeri no kippu mo onegai shimasu
          meaning: A ticket back as well, please.
    seat-type:
      speakerRole: staff
      target: 指定席と自由席、どちらになさいますか？
      pronunciation: shiteiseki to jiyūseki, dochira ni nasaimasu ka
      english: Reserved or unreserved?
      responses:
        - target: 指定席でお願いします。
          pronunciation: shiteiseki de onegai shimasu
          meaning: Reserved, please.
        - target: 自由席でいいです。
          pronunciation: jiyūseki de ii desu
          meaning: Unreserved is fine.
    window-aisle:
      speakerRole: staff
      target: 窓側と通路側のご希望はございますか？
      pronunciation: madogawa to tsūrogawa no gokibō wa gozaimasu ka
      english: Would you prefer window or aisle?
      responses:
        - target: 窓側がいいです。
          pronunciation: madogawa ga ii desu
          meaning: Window, please.
        - target: どちらでも構いません。
          pronunciation: dochira de mo kamaimasen
          meaning: I don’t mind.
    next-shinkansen:
      target: 次の新幹線に空席はありますか？
      pronunciation: tsugi no shinkansen ni kūseki wa arimasu ka
      english: Are there seats on the next bullet train?
      responses:
        - target: 通路側なら空いています。
          pronunciation: tsūrogawa nara aite imasu
          audioText: 通路側ならあいています。
          meaning: There are aisle seats.
        - target: グリーン車しか残っていません。
          pronunciation: gurīnsha shika nokotte imasen
          meaning: Only first class is left.
    together:
      target: 並びの席を二つお願いします。
      pronunciation: narabi no seki o futatsu onegai shimasu
      english: Two seats together, please.
      responses:
        - target: 七号車でお取りできます。
          pronunciation: nanagōsha de otori dekimasu
          meaning: I can get you two in coach seven.
        - target: 前後の席になります。
          pronunciation: zengo no seki ni narimasu
          meaning: They’d be one behind the other.
    big-luggage:
      target: 特大荷物スペース付きの席はありますか？
      pronunciation: tokudai nimotsu supēsu tsuki no seki wa arimasu ka
      english: Is there a seat with oversized luggage space?
      responses:
        - target: 一番後ろの列が空いています。
          pronunciation: ichiban ushiro no retsu ga aite imasu
          audioText: 一番後ろの列があいています。
          meaning: The back row is free.
        - target: 一本あとの列車ならございます。
          pronunciation: ippon ato no ressha nara gozaimasu
          meaning: Only on the following train.
    pass-exchange:
      target: ジャパンレールパスを受け取りたいです。
      pronunciation: japan rēru pasu o uketoritai desu
      english: I’d like to collect my Japan Rail Pass.
      responses:
        - target: パスポートを拝見します。
          pronunciation: pasupōto o haiken shimasu
          meaning: May I see your passport?
        - target: いつから使い始めますか？
          pronunciation: itsu kara tsukaihajimemasu ka
          meaning: When will you start using it?
    pass-valid:
      target: このパスでこの列車に乗れますか？
      pronunciation: kono pasu de kono ressha ni noremasu ka
      english: Is this pass valid on this train?
      responses:
        - target: はい、そのまま乗れます。
          pronunciation: hai, sono mama noremasu
          meaning: Yes, just get on.
        - target: 追加の切符が必要です。
          pronunciation: tsuika no kippu ga hitsuyō desu
          meaning: You need an additional ticket.
    supplement:
      target: 特急券も必要ですか？
      pronunciation: tokkyūken mo hitsuyō desu ka
      english: Do I need an express ticket as well?
      responses:
        - target: はい、乗車券とは別に必要です。
          pronunciation: hai, jōshaken to wa betsu ni hitsuyō desu
          meaning: Yes, on top of the basic fare.
        - target: 快速なら要りません。
          pronunciation: kaisoku nara irimasen
          meaning: Not on the rapid service.
    child:
      target: 子どもの切符はいくらですか？
      pronunciation: kodomo no kippu wa ikura desu ka
      english: How much is a child’s ticket?
      responses:
        - target: 小学生は半額です。
          pronunciation: shōgakusei wa hangaku desu
          meaning: Primary-school children pay half.
        - target: お子様は何歳ですか？
          pronunciation: okosama wa nansai desu ka
          audioText: お子様はなんさいですか？
          meaning: How old is your child?
    machine:
      target: 券売機の使い方を教えてください。
      pronunciation: kenbaiki no tsukaikata o oshiete kudasai
      english: Please show me how to use the ticket machine.
      responses:
        - target: 右上で英語に変えられます。
          pronunciation: migiue de eigo ni kaeraremasu
          audioText: みぎうえで英語に変えられます。
          meaning: You can switch to English at the top right.
        - target: 先に運賃を選んでください。
          pronunciation: saki ni unchin o erande kudasai
          meaning: Choose the fare first.
    change:
      target: もっと早い列車に変更できますか？
      pronunciation: motto hayai ressha ni henkō dekimasu ka
      english: Can I change to an earlier train?
      responses:
        - target: 一回は無料で変更できます。
          pronunciation: ikkai wa muryō de henkō dekimasu
          meaning: The first change is free.
        - target: この切符は変更できません。
          pronunciation: kono kippu wa henkō dekimasen
          meaning: This ticket can’t be changed.
  Finding your train:
    both-tickets:
      target: 切符は二枚とも入れますか？
      pronunciation: kippu wa nimai tomo iremasu ka
      audioText: 切符は二枚ともイレますか？
      english: Do I put both tickets in?
      responses:
        - target: はい、重ねて入れてください。
          pronunciation: hai, kasanete irete kudasai
          meaning: Yes, one on top of the other.
        - target: ここは乗車券だけです。
          pronunciation: koko wa jōshaken dake desu
          meaning: Only the basic fare ticket here.
    platform:
      target: この列車は何番線から出ますか？
      pronunciation: kono ressha wa nanbansen kara demasu ka
      audioText: この列車はなんばんせんから出ますか？
      english: Which platform does this train leave from?
      responses:
        - target: 五番線です。
          pronunciation: gobansen desu
          meaning: Platform five.
        - target: 新幹線の改札へお回りください。
          pronunciation: shinkansen no kaisatsu e omawari kudasai
          meaning: Go round to the bullet train gates.
    stops:
      target: 快速はこの駅に止まりますか？
      pronunciation: kaisoku wa kono eki ni tomarimasu ka
      english: Does the rapid train stop at this station?
      responses:
        - target: はい、三つ目です。
          pronunciation: hai, mittsume desu
          meaning: Yes, it’s the third stop.
        - target: 通過します。各駅停車に乗ってください。
          pronunciation: tsūka shimasu. kakueki teisha ni notte kudasai
          meaning: It goes straight through. Take the stopping train.
    direct:
      target: 乗り換えなしで行けますか？
      pronunciation: norikae nashi de ikemasu ka
      english: Can I get there without changing?
      responses:
        - target: はい、直通です。
          pronunciation: hai, chokutsū desu
          meaning: Yes, it’s direct.
        - target: 終点で一回乗り換えです。
          pronunciation: shūten de ikkai norikae desu
          meaning: You change once, at the end of the line.
    unreserved:
      target: 自由席は何号車ですか？
      pronunciation: jiyūseki wa nangōsha desu ka
      audioText: 自由席はなんごうしゃですか？
      english: Which coaches are unreserved?
      responses:
        - target: 一号車と二号車です。
          pronunciation: ichigōsha to nigōsha desu
          meaning: Coaches one and two.
        - target: この列車は全車指定席です。
          pronunciation: kono ressha wa zensha shiteiseki desu
          meaning: This train is reserved seats only.
    queue:
      target: この列は次の電車の列ですか？
      pronunciation: kono retsu wa tsugi no densha no retsu desu ka
      english: Is this the queue for the next train?
      responses:
        - target: そうですよ。
          pronunciation: sō desu yo
          meaning: That’s right.
        - target: これは一本あとの列です。
          pronunciation: kore wa ippon ato no retsu desu
          meaning: This is for the one after.
    lockers:
      target: 大きいコインロッカーはありますか？
      pronunciation: ōkii koin rokkā wa arimasu ka
      english: Are there any large lockers?
      responses:
        - target: 改札を出て左です。
          pronunciation: kaisatsu o dete hidari desu
          meaning: Through the gates and on the left.
        - target: いっぱいなので、預かり所へどうぞ。
          pronunciation: ippai na node, azukarijo e dōzo
          audioText: いっぱいなので、アズカリジョへどうぞ。
          meaning: They’re full, so try the left-luggage office.
    ekiben:
      target: 駅弁はどこで買えますか？
      pronunciation: ekiben wa doko de kaemasu ka
      english: Where can I buy a boxed meal?
      responses:
        - target: ホームの売店にあります。
          pronunciation: hōmu no baiten ni arimasu
          meaning: At the kiosk on the platform.
        - target: 改札に入る前に買ってください。
          pronunciation: kaisatsu ni hairu mae ni katte kudasai
          meaning: Buy one before you go through the gates.
    ramp:
      target: 車椅子なので、スロープをお願いします。
      pronunciation: kurumaisu na node, surōpu o onegai shimasu
      english: I use a wheelchair and need a ramp, please.
      responses:
        - target: どちらの駅で降りられますか？
          pronunciation: dochira no eki de oriraremasu ka
          meaning: Which station are you getting off at?
        - target: 係員がご案内しますのでお待ちください。
          pronunciation: kakariin ga goannai shimasu node omachi kudasai
          meaning: Please wait, and a member of staff will take you.
    last:
      target: 最終は何時ですか？
      pronunciation: saishū wa nanji desu ka
      audioText: 最終はなんじですか？
      english: When is the last train?
      responses:
        - target: 十一時四十分です。
          pronunciation: jūichiji yonjuppun desu
          audioText: 十一時よんじゅっぷんです。
          meaning: At eleven forty.
        - target: もう出てしまいました。
          pronunciation: mō dete shimaimashita
          meaning: It has already gone.
  On board:
    inspection:
      speakerRole: staff
      target: 切符を拝見いたします。
      pronunciation: kippu o haiken itashimasu
      english: Tickets, please.
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Here you are.
        - target: 特急券をここで買えますか？
          pronunciation: tokkyūken o koko de kaemasu ka
          meaning: Can I buy the express ticket here?
    my-seat:
      target: すみません、そこは私の席だと思います。
      pronunciation: sumimasen, soko wa watashi no seki da to omoimasu
      english: Excuse me, I think that’s my seat.
      responses:
        - target: あ、すみません、間違えました。
          pronunciation: a, sumimasen, machigaemashita
          meaning: Oh, sorry, my mistake.
        - target: ここは六号車ですよ。
          pronunciation: koko wa rokugōsha desu yo
          meaning: This is coach six.
    recline:
      target: 席を倒してもいいですか？
      pronunciation: seki o taoshite mo ii desu ka
      english: May I recline my seat?
      responses:
        - target: どうぞ、どうぞ。
          pronunciation: dōzo, dōzo
          meaning: Go right ahead.
        - target: 少しだけにしてもらえますか？
          pronunciation: sukoshi dake ni shite moraemasu ka
          meaning: Just a little, if you don’t mind.
    eat:
      target: 車内で食べてもいいですか？
      pronunciation: shanai de tabete mo ii desu ka
      english: Is it all right to eat on board?
      responses:
        - target: 特急なら大丈夫ですよ。
          pronunciation: tokkyū nara daijōbu desu yo
          meaning: It’s fine on an express.
        - target: 混んでいる時はご遠慮ください。
          pronunciation: konde iru toki wa goenryo kudasai
          meaning: Please don’t when it’s crowded.
    splits:
      target: この車両は終点まで行きますか？
      pronunciation: kono sharyō wa shūten made ikimasu ka
      english: Does this carriage go all the way?
      responses:
        - target: はい、このままで大丈夫です。
          pronunciation: hai, kono mama de daijōbu desu
          meaning: Yes, stay where you are.
        - target: 途中で切り離すので、前へ移ってください。
          pronunciation: tochū de kirihanasu node, mae e utsutte kudasai
          meaning: The train divides, so move to the front.
    phone:
      target: 電話はどこでできますか？
      pronunciation: denwa wa doko de dekimasu ka
      english: Where can I make a phone call?
      responses:
        - target: デッキでお願いします。
          pronunciation: dekki de onegai shimasu
          meaning: Between the carriages, please.
        - target: 降りてからお願いします。
          pronunciation: orite kara onegai shimasu
          meaning: Please wait until you get off.
  Problems:
    suspended:
      speakerRole: staff
      target: ただいま運転を見合わせております。
      pronunciation: tadaima unten o miawasete orimasu
      english: Services are suspended at the moment.
      responses:
        - target: いつ再開しますか？
          pronunciation: itsu saikai shimasu ka
          meaning: When will they start again?
        - target: ほかの行き方はありますか？
          pronunciation: hoka no ikikata wa arimasu ka
          audioText: ほかのいきかたはありますか？
          meaning: Is there another route?
    delay:
      target: 電車は遅れていますか？
      pronunciation: densha wa okurete imasu ka
      english: Is the train running late?
      responses:
        - target: 十分ほど遅れています。
          pronunciation: juppun hodo okurete imasu
          audioText: じゅっぷんほど遅れています。
          meaning: By about ten minutes.
        - target: 時間どおりです。
          pronunciation: jikan dōri desu
          meaning: It’s on time.
    missed:
      target: 指定の列車に乗り遅れました。
      pronunciation: shitei no ressha ni noriokuremashita
      english: I’ve missed my reserved train.
      responses:
        - target: 今日中なら自由席に乗れます。
          pronunciation: kyōjū nara jiyūseki ni noremasu
          audioText: きょうじゅうなら自由席に乗れます。
          meaning: You can use an unreserved seat later today.
        - target: この切符は買い直しになります。
          pronunciation: kono kippu wa kainaoshi ni narimasu
          meaning: With this ticket you’ll have to buy again.
    lost-ticket:
      target: 切符をなくしました。
      pronunciation: kippu o nakushimashita
      english: I’ve lost my ticket.
      responses:
        - target: どちらから乗られましたか？
          pronunciation: dochira kara noraremashita ka
          meaning: Where did you get on?
        - target: もう一度お支払いいただきます。
          pronunciation: mō ichido oshiharai itadakimasu
          meaning: You’ll have to pay again.
    forgot-ticket:
      target: 改札で切符を取り忘れました。
      pronunciation: kaisatsu de kippu o toriwasuremashita
      english: I forgot to take my ticket from the gate.
      responses:
        - target: どの改札機ですか？
          pronunciation: dono kaisatsuki desu ka
          meaning: Which gate was it?
        - target: こちらで預かっています。
          pronunciation: kochira de azukatte imasu
          meaning: We have it here.
    overshot:
      target: 乗り過ごしてしまいました。
      pronunciation: norisugoshite shimaimashita
      english: I’ve gone past my stop.
      responses:
        - target: 反対側のホームから戻れます。
          pronunciation: hantaigawa no hōmu kara modoremasu
          meaning: You can go back from the opposite platform.
        - target: 切符を見せてください。
          pronunciation: kippu o misete kudasai
          meaning: Show me your ticket, please.
    left-bag:
      target: 電車にかばんを忘れました。
      pronunciation: densha ni kaban o wasuremashita
      english: I left my bag on the train.
      responses:
        - target: 何時の電車の何号車ですか？
          pronunciation: nanji no densha no nangōsha desu ka
          audioText: なんじの電車のなんごうしゃですか？
          meaning: Which train, and which coach?
        - target: 終点の駅に届いています。
          pronunciation: shūten no eki ni todoite imasu
          meaning: It’s been handed in at the terminus.
    track:
      target: 線路に物を落としました。
      pronunciation: senro ni mono o otoshimashita
      english: I’ve dropped something on the track.
      responses:
        - target: 絶対に降りないでください。
          pronunciation: zettai ni orinaide kudasai
          meaning: Do not climb down.
        - target: 終電のあとに拾います。
          pronunciation: shūden no ato ni hiroimasu
          meaning: We’ll retrieve it after the last train.
    refund:
      target: この切符を払い戻せますか？
      pronunciation: kono kippu o haraimodosemasu ka
      english: Can I get a refund on this ticket?
      responses:
        - target: 手数料がかかります。
          pronunciation: tesūryō ga kakarimasu
          meaning: There’s a handling fee.
        - target: 運休ですので全額お返しします。
          pronunciation: unkyū desu node zengaku okaeshi shimasu
          meaning: The train is cancelled, so you get it all back.
    typhoon:
      target: 明日は台風でも動きますか？
      pronunciation: ashita wa taifū de mo ugokimasu ka
      english: Will trains run tomorrow despite the typhoon?
      responses:
        - target: 今のところ平常どおりです。
          pronunciation: ima no tokoro heijō dōri desu
          meaning: As normal, so far.
        - target: 昼から運休の予定です。
          pronunciation: hiru kara unkyū no yotei desu
          meaning: They’re due to stop from midday.
