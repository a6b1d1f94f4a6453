note: >-
  A prepaid IC card such as Suica or ICOCA works on most city transport. On many buses you board at the back, take a numbered ticket and pay
  as you leave at the front; in central Tokyo you pay on boarding. Keep phones silent, and watch for women-only carriages.
sections:
  Tickets and cards:
    buy-card:
      target: ICカードはどこで買えますか？
      pronunciation: aishī kādo wa doko de kaemasu ka
      english: Where can I buy an IC travel card?
      responses:
        - target: あちらの券売機です。
          pronunciation: achira no kenbaiki desu
          meaning: At that machine.
        - target: 定期券売り場で扱っています。
          pronunciation: teikiken uriba de atsukatte imasu
          meaning: At the season-ticket office.
    top-up:
      intent: top_up_travel_card
      target: カードにチャージしたいです。
      pronunciation: kādo ni chāji shitai desu
      english: I’d like to top up my card.
      responses:
        - target: おいくら入れますか？
          pronunciation: oikura iremasu ka
          audioText: おいくらいれますか？
          meaning: How much shall I put on?
          answers:
            - target: '{yen}お願いします。'
              pronunciation: '{yen} onegai shimasu'
              english: '{yen}, please.'
              slots: {yen: small_yen}
            - target: これを全部お願いします。
              pronunciation: kore o zenbu onegai shimasu
              english: All of this, please.
        - target: チャージは現金のみです。
          pronunciation: chāji wa genkin nomi desu
          meaning: Top-ups are cash only.
    day-pass:
      intent: buy_day_pass
      target: 一日乗車券をください。
      pronunciation: ichinichi jōshaken o kudasai
      audioText: いちにち乗車券をください。
      english: A day pass, please.
      responses:
        - target: 地下鉄だけですか、バスもですか？
          pronunciation: chikatetsu dake desu ka, basu mo desu ka
          meaning: Just the metro, or buses too?
          answers:
            - target: 地下鉄だけです。
              pronunciation: chikatetsu dake desu
              english: Just the metro.
            - target: バスも乗れるものをください。
              pronunciation: basu mo noreru mono o kudasai
              english: One that covers buses too, please.
        - target: 車内では売っていません。
          pronunciation: shanai de wa utte imasen
          meaning: We don’t sell them on board.
    contactless:
      intent: ask_contactless_fare
      target: クレジットカードのタッチで乗れますか？
      pronunciation: kurejitto kādo no tatchi de noremasu ka
      english: Can I tap in with a credit card?
      responses:
        - target: 端の改札で使えます。
          pronunciation: hashi no kaisatsu de tsukaemasu
          audioText: ハシの改札で使えます。
          meaning: Yes, at the end gate.
        - target: この路線は対応していません。
          pronunciation: kono rosen wa taiō shite imasen
          meaning: Not on this line.
    fare:
      answerInput: price
      target: ここまでの運賃はいくらですか？
      pronunciation: koko made no unchin wa ikura desu ka
      english: What’s the fare to this stop?
      responses:
        - target: 二百六十円です。
          pronunciation: nihyaku rokujū en desu
          meaning: 260 yen.
        - target: どこまで乗っても同じです。
          pronunciation: doko made notte mo onaji desu
          meaning: It’s a flat fare.
    balance:
      answerInput: price
      target: 残高を確認できますか？
      pronunciation: zandaka o kakunin dekimasu ka
      english: Can you check my balance?
      responses:
        - target: 残り百二十円です。
          pronunciation: nokori hyaku nijū en desu
          meaning: You have 120 yen left.
        - target: 券売機に入れると表示されます。
          pronunciation: kenbaiki ni ireru to hyōji saremasu
          meaning: It shows when you put it in the machine.
    pass-other:
      target: この券は他社の線でも使えますか？
      pronunciation: kono ken wa tasha no sen de mo tsukaemasu ka
      english: Does this pass work on other companies’ lines?
      responses:
        - target: 地下鉄なら全線使えます。
          pronunciation: chikatetsu nara zensen tsukaemasu
          meaning: It covers all metro lines.
        - target: JRは別料金です。
          pronunciation: jeiāru wa betsuryōkin desu
          meaning: JR trains cost extra.
    map:
      target: 路線図をもらえますか？
      pronunciation: rosenzu o moraemasu ka
      english: Could I have a route map?
      responses:
        - target: 英語版をどうぞ。
          pronunciation: eigoban o dōzo
          meaning: Here’s the English one.
        - target: 壁のものを撮ってください。
          pronunciation: kabe no mono o totte kudasai
          meaning: Take a photo of the one on the wall.
    ask-where-buy-ticket:
      intent: ask_where_buy_ticket
      target: 切符はどこで買えますか？
      pronunciation: kippu wa doko de kaemasu ka
      english: Where can I buy a ticket?
      responses:
        - target: 改札の横の券売機です。
          pronunciation: kaisatsu no yoko no kenbaiki desu
          meaning: At the machines beside the gates.
        - target: バスは車内で払えます。
          pronunciation: basu wa shanai de haraemasu
          meaning: On the bus you can pay on board.
    buy-transit-tickets:
      intent: buy_transit_tickets
      target: 切符を{tickets}ください。
      pronunciation: kippu o {tickets} kudasai
      english: '{tickets}, please.'
      slots: {tickets: tickets}
      responses:
        - target: どちらまでですか？
          pronunciation: dochira made desu ka
          meaning: Where to?
          answers:
            - target: '{place}までです。'
              pronunciation: '{place} made desu'
              english: To {place}.
              slots: {place: place}
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
        - target: 券売機でお求めください。
          pronunciation: kenbaiki de omotome kudasai
          meaning: Please use the ticket machine.
  On the metro:
    help:
      speakerRole: staff
      target: 何かお困りですか？
      pronunciation: nanika okomari desu ka
      audioText: なにかお困りですか？
      english: Do you need some help?
      responses:
        - target: ホームが分かりません。
          pronunciation: hōmu ga wakarimasen
          meaning: I can’t find the platform.
        - target: 大丈夫です。ありがとうございます。
          pronunciation: daijōbu desu. arigatō gozaimasu
          meaning: I’m fine, thank you.
    which-line:
      target: ここへ行くには、どの線に乗ればいいですか？
      pronunciation: koko e iku ni wa, dono sen ni noreba ii desu ka
      english: Which line do I take to get here?
      responses:
        - target: 赤いマークの線です。
          pronunciation: akai māku no sen desu
          meaning: The one with the red symbol.
        - target: 歩いたほうが早いですよ。
          pronunciation: aruita hō ga hayai desu yo
          meaning: It’s quicker to walk.
    direction:
      target: この方向で合っていますか？
      pronunciation: kono hōkō de atte imasu ka
      english: Is this the right direction?
      responses:
        - target: 合っていますよ。
          pronunciation: atte imasu yo
          meaning: Yes, it is.
        - target: 逆ですね。向かいのホームです。
          pronunciation: gyaku desu ne. mukai no hōmu desu
          meaning: It’s the other way. Use the opposite platform.
    change:
      intent: ask_where_change
      target: どこで乗り換えればいいですか？
      pronunciation: doko de norikaereba ii desu ka
      english: Where do I change?
      responses:
        - target: 二つ先の駅です。
          pronunciation: futatsu saki no eki desu
          meaning: Two stops from here.
        - target: このまま乗っていれば着きます。
          pronunciation: kono mama notte ireba tsukimasu
          meaning: Stay on and you’ll get there.
    transfer-gate:
      target: 乗り換えは一度改札を出ますか？
      pronunciation: norikae wa ichido kaisatsu o demasu ka
      english: Do I go out through the gates to change?
      responses:
        - target: はい、オレンジの改札を通ってください。
          pronunciation: hai, orenji no kaisatsu o tōtte kudasai
          meaning: Yes, use the orange gate.
        - target: 出ずに階段を下りてください。
          pronunciation: dezu ni kaidan o orite kudasai
          meaning: No, just go down the stairs.
    women-only:
      target: この車両は女性専用ですか？
      pronunciation: kono sharyō wa josei sen’yō desu ka
      english: Is this carriage women-only?
      responses:
        - target: 朝のラッシュ時だけです。
          pronunciation: asa no rasshuji dake desu
          meaning: Only in the morning rush hour.
        - target: はい、男性は隣の車両へどうぞ。
          pronunciation: hai, dansei wa tonari no sharyō e dōzo
          meaning: Yes, men should use the next one.
    exit:
      answerInput: number
      target: ここに一番近い出口は何番ですか？
      pronunciation: koko ni ichiban chikai deguchi wa nanban desu ka
      audioText: ここに一番近い出口はなんばんですか？
      english: Which exit is nearest to this place?
      responses:
        - target: 四番出口です。
          pronunciation: yonban deguchi desu
          meaning: Exit four.
        - target: 反対側の改札から出てください。
          pronunciation: hantaigawa no kaisatsu kara dete kudasai
          meaning: Leave by the gates at the other end.
    lift:
      target: 地上へのエレベーターはありますか？
      pronunciation: chijō e no erebētā wa arimasu ka
      english: Is there a lift to the street?
      responses:
        - target: 二番出口にあります。
          pronunciation: niban deguchi ni arimasu
          meaning: At exit two.
        - target: こちら側は階段だけです。
          pronunciation: kochiragawa wa kaidan dake desu
          meaning: There are only stairs on this side.
    first:
      answerInput: time
      target: 始発は何時ですか？
      pronunciation: shihatsu wa nanji desu ka
      audioText: 始発はなんじですか？
      english: When is the first train?
      responses:
        - target: 五時十五分です。
          pronunciation: goji jūgofun desu
          audioText: 五時じゅうごふんです。
          meaning: At a quarter past five.
        - target: どちら方面ですか？
          pronunciation: dochira hōmen desu ka
          meaning: In which direction?
          answers:
            - target: '{place}へ行きたいです。'
              pronunciation: '{place} e ikitai desu'
              english: I want to go to {place}.
              slots: {place: place=town_centre}
            - target: 地図でお見せします。
              pronunciation: chizu de omise shimasu
              english: I’ll show you on the map.
    getting-off:
      intent: announce_getting_off
      target: すみません、降ります！
      pronunciation: sumimasen, orimasu
      english: Excuse me, I’m getting off!
      responses:
        - target: あ、どうぞ。
          pronunciation: a, dōzo
          meaning: Oh, go ahead.
        - target: 私も降ります。
          pronunciation: watashi mo orimasu
          meaning: I’m getting off too.
    offer-seat:
      target: どうぞ、座ってください。
      pronunciation: dōzo, suwatte kudasai
      english: Please, have my seat.
      responses:
        - target: ご親切にどうも。
          pronunciation: goshinsetsu ni dōmo
          meaning: That’s very kind.
        - target: 次で降りますから大丈夫です。
          pronunciation: tsugi de orimasu kara daijōbu desu
          meaning: It’s all right, I’m off at the next stop.
    ask-nearest-metro:
      intent: ask_nearest_metro
      target: 一番近い地下鉄の駅はどこですか？
      pronunciation: ichiban chikai chikatetsu no eki wa doko desu ka
      audioText: いちばん近い地下鉄の駅はどこですか？
      english: Where’s the nearest metro station?
      responses:
        - target: 次の交差点に入口があります。
          pronunciation: tsugi no kōsaten ni iriguchi ga arimasu
          audioText: 次の交差点にいりぐちがあります。
          meaning: There’s an entrance at the next junction.
        - target: この辺に地下鉄はありません。
          pronunciation: kono hen ni chikatetsu wa arimasen
          audioText: このヘンに地下鉄はありません。
          meaning: There’s no metro round here.
  Finding a bus:
    ask-which-bus:
      intent: ask_which_bus
      target: '{place}へ行くバスは何番ですか？'
      pronunciation: '{place} e iku basu wa nanban desu ka'
      audioText: '{place}へ行くバスはなんばんですか？'
      english: Which bus goes to {place}?
      slots: {place: place=town_centre}
      responses:
        - target: 五番のバスです。
          pronunciation: goban no basu desu
          audioText: ごばんのバスです。
          meaning: The number five.
        - target: ここからは出ていません。
          pronunciation: koko kara wa dete imasen
          meaning: None goes from here.
    confirm-bus:
      intent: confirm_bus
      target: このバスは{place}へ行きますか？
      pronunciation: kono basu wa {place} e ikimasu ka
      english: Does this bus go to {place}?
      slots: {place: place}
      responses:
        - target: はい、行きますよ。
          pronunciation: hai, ikimasu yo
          meaning: Yes, it does.
        - target: 行きません。反対側のバス停です。
          pronunciation: ikimasen. hantaigawa no basutei desu
          meaning: No. You want the stop across the road.
    stop:
      target: 駅へ行くバス停はどこですか？
      pronunciation: eki e iku basutei wa doko desu ka
      english: Where’s the bus stop for the station?
      responses:
        - target: 道の向かい側です。
          pronunciation: michi no mukaigawa desu
          meaning: Across the road.
        - target: 三番乗り場です。
          pronunciation: sanban noriba desu
          audioText: 三番のりばです。
          meaning: Stand three.
    goes-here:
      target: このバスはここへ行きますか？
      pronunciation: kono basu wa koko e ikimasu ka
      english: Does this bus go to this place?
      responses:
        - target: 行きますよ。どうぞ。
          pronunciation: ikimasu yo. dōzo
          meaning: It does. Get on.
        - target: 行きません。後ろのバスです。
          pronunciation: ikimasen. ushiro no basu desu
          meaning: No, you want the bus behind.
    next-bus:
      intent: ask_next_bus
      target: 次のバスはいつ来ますか？
      pronunciation: tsugi no basu wa itsu kimasu ka
      english: When is the next bus?
      responses:
        - target: もうすぐ来ますよ。
          pronunciation: mō sugu kimasu yo
          meaning: Any minute now.
        - target: 一時間に一本しかありません。
          pronunciation: ichijikan ni ippon shika arimasen
          meaning: There’s only one an hour.
    full:
      speakerRole: staff
      target: 満員ですので、次のバスをご利用ください。
      pronunciation: man’in desu node, tsugi no basu o goriyō kudasai
      english: We’re full, so please take the next bus.
      responses:
        - target: 分かりました。待ちます。
          pronunciation: wakarimashita. machimasu
          meaning: All right, I’ll wait.
        - target: 次は何分後ですか？
          pronunciation: tsugi wa nanpungo desu ka
          audioText: 次はなんぷんごですか？
          meaning: How many minutes until the next?
    coach:
      target: 高速バスは予約が要りますか？
      pronunciation: kōsoku basu wa yoyaku ga irimasu ka
      english: Do I need to book the coach?
      responses:
        - target: はい、窓口でお願いします。
          pronunciation: hai, madoguchi de onegai shimasu
          meaning: Yes, at the ticket window.
        - target: 先着順です。
          pronunciation: senchakujun desu
          meaning: It’s first come, first served.
    return-stop:
      target: 帰りのバスもここから出ますか？
      pronunciation: kaeri no basu mo koko kara demasu ka
      english: Does the bus back leave from here too?
      responses:
        - target: はい、同じ場所です。
          pronunciation: hai, onaji basho desu
          meaning: Yes, the same place.
        - target: 帰りは信号の先です。
          pronunciation: kaeri wa shingō no saki desu
          meaning: It leaves from beyond the lights.
    ask-last-service:
      intent: ask_last_service
      target: 最終は何時に出ますか？
      pronunciation: saishū wa nanji ni demasu ka
      audioText: 最終はなんじに出ますか？
      english: When does the last one leave?
      responses:
        - target: 夜の九時半です。
          pronunciation: yoru no kujihan desu
          audioText: 夜のくじ半です。
          meaning: At half past nine at night.
        - target: 今日はもう終わりました。
          pronunciation: kyō wa mō owarimashita
          audioText: きょうはもう終わりました。
          meaning: It has already gone for today.
  On the bus:
    pay-when:
      target: 運賃は先払いですか？
      pronunciation: unchin wa sakibarai desu ka
      english: Do I pay as I get on?
      responses:
        - target: はい、ここに入れてください。
          pronunciation: hai, koko ni irete kudasai
          meaning: Yes, put it in here.
        - target: 降りる時にお願いします。
          pronunciation: oriru toki ni onegai shimasu
          meaning: Pay when you get off.
    numbered-ticket:
      speakerRole: staff
      target: 整理券をお取りください。
      pronunciation: seiriken o otori kudasai
      english: Please take a numbered ticket.
      responses:
        - target: これですか？
          pronunciation: kore desu ka
          meaning: This one?
        - target: ICカードでも必要ですか？
          pronunciation: aishī kādo de mo hitsuyō desu ka
          meaning: Do I need one with an IC card?
    change-note:
      target: 千円札を両替できますか？
      pronunciation: sen en satsu o ryōgae dekimasu ka
      english: Can I change a thousand-yen note?
      responses:
        - target: 止まっている時に両替機でどうぞ。
          pronunciation: tomatte iru toki ni ryōgaeki de dōzo
          meaning: Use the change machine while we’re stopped.
        - target: そのまま入れればお釣りが出ます。
          pronunciation: sono mama irereba otsuri ga demasu
          meaning: Just put it in and you’ll get change.
    tell-me:
      intent: ask_tell_stop
      target: 着いたら教えてもらえますか？
      pronunciation: tsuitara oshiete moraemasu ka
      english: Could you tell me when we get there?
      responses:
        - target: はい、前のほうにいてください。
          pronunciation: hai, mae no hō ni ite kudasai
          meaning: Yes, stay near the front.
        - target: 終点ですから大丈夫ですよ。
          pronunciation: shūten desu kara daijōbu desu yo
          meaning: Don’t worry, it’s the last stop.
    how-many-stops:
      answerInput: number
      target: あといくつ目ですか？
      pronunciation: ato ikutsume desu ka
      english: How many more stops is it?
      responses:
        - target: 四つ目です。
          pronunciation: yottsume desu
          meaning: It’s the fourth.
        - target: 次です。ボタンを押してください。
          pronunciation: tsugi desu. botan o oshite kudasai
          meaning: It’s the next one. Press the button.
    two-fares:
      target: このカードで二人分払えますか？
      pronunciation: kono kādo de futaribun haraemasu ka
      audioText: このカードでふたりぶん払えますか？
      english: Can I pay for two with this card?
      responses:
        - target: 設定します。はい、タッチしてください。
          pronunciation: settei shimasu. hai, tatchi shite kudasai
          meaning: I’ll set it up. Right, tap now.
        - target: お一人は現金でお願いします。
          pronunciation: ohitori wa genkin de onegai shimasu
          audioText: おひとりは現金でお願いします。
          meaning: One of you will need to pay cash.
    pushchair:
      intent: ask_pushchair_on_bus
      target: ベビーカーのまま乗れますか？
      pronunciation: bebīkā no mama noremasu ka
      english: Can I board without folding the pushchair?
      responses:
        - target: はい、ベルトで固定してください。
          pronunciation: hai, beruto de kotei shite kudasai
          meaning: Yes, secure it with the strap.
        - target: 混んでいるので畳んでください。
          pronunciation: konde iru node tatande kudasai
          meaning: It’s crowded, so please fold it.
    suitcase:
      target: スーツケースを持ち込めますか？
      pronunciation: sūtsukēsu o mochikomemasu ka
      english: Can I bring a suitcase on?
      responses:
        - target: 通路を空けてくださいね。
          pronunciation: tsūro o akete kudasai ne
          audioText: 通路をあけてくださいね。
          meaning: Just keep the aisle clear.
        - target: 下のトランクに入れます。
          pronunciation: shita no toranku ni iremasu
          meaning: I’ll put it in the hold.
    ask-bus-ramp:
      intent: ask_bus_ramp
      target: スロープを出していただけますか？
      pronunciation: surōpu o dashite itadakemasu ka
      english: Could you put the ramp out, please?
      responses:
        - target: はい、少しお待ちください。
          pronunciation: hai, sukoshi omachi kudasai
          meaning: Yes, one moment.
        - target: このバスにはないので、次の便を確認します。
          pronunciation: kono basu ni wa nai node, tsugi no bin o kakunin shimasu
          audioText: このバスにはないので、次のびんを確認します。
          meaning: This bus has none, so I’ll check the next one.
    ask-priority-seat:
      intent: ask_priority_seat
      target: 立っているのがつらいので、座らせていただけますか？
      pronunciation: tatte iru no ga tsurai node, suwarasete itadakemasu ka
      english: May I sit down? I find it hard to stand.
      responses:
        - target: どうぞ、座ってください。
          pronunciation: dōzo, suwatte kudasai
          meaning: Please, sit down.
        - target: すみません、私も足が悪いんです。
          pronunciation: sumimasen, watashi mo ashi ga warui n desu
          meaning: Sorry, I have a bad leg myself.
  Problems:
    gate-shut:
      intent: report_ticket_gate_fault
      target: 改札が開きません。
      pronunciation: kaisatsu ga akimasen
      audioText: 改札があきません。
      english: The gate won’t open.
      responses:
        - target: カードをお預かりします。
          pronunciation: kādo o oazukari shimasu
          meaning: Let me have your card.
        - target: 入場の記録がないですね。
          pronunciation: nyūjō no kiroku ga nai desu ne
          meaning: There’s no record of you tapping in.
    low-balance:
      speakerRole: staff
      target: 残高が不足しています。
      pronunciation: zandaka ga fusoku shite imasu
      english: There isn’t enough on your card.
      responses:
        - target: どこでチャージできますか？
          pronunciation: doko de chāji dekimasu ka
          meaning: Where can I top it up?
        - target: 残りは現金で払います。
          pronunciation: nokori wa genkin de haraimasu
          meaning: I’ll pay the rest in cash.
    where-boarded:
      speakerRole: staff
      target: どちらからお乗りになりましたか？
      pronunciation: dochira kara onori ni narimashita ka
      english: Where did you get on?
      responses:
        - target: 駅前からです。
          pronunciation: ekimae kara desu
          meaning: In front of the station.
        - target: 地図でお見せします。
          pronunciation: chizu de omise shimasu
          meaning: I’ll show you on the map.
        - target: '{place}からです。'
          pronunciation: '{place} kara desu'
          meaning: At {place}.
          slots: {place: place}
    wrong-gate:
      target: 間違えて改札に入ってしまいました。
      pronunciation: machigaete kaisatsu ni haitte shimaimashita
      english: I came through the gates by mistake.
      responses:
        - target: 入場を取り消しますね。
          pronunciation: nyūjō o torikeshimasu ne
          meaning: I’ll cancel the entry.
        - target: こちらの通路から出てください。
          pronunciation: kochira no tsūro kara dete kudasai
          meaning: Come out through this side.
    adjust:
      answerInput: price
      target: 乗り越しの精算をしたいです。
      pronunciation: norikoshi no seisan o shitai desu
      english: I need to pay the excess fare.
      responses:
        - target: あと四十円です。
          pronunciation: ato yonjū en desu
          meaning: That’s forty yen more.
        - target: 精算機をお使いください。
          pronunciation: seisanki o otsukai kudasai
          meaning: Please use the fare adjustment machine.
    lost-property:
      intent: ask_lost_property
      target: 忘れ物はどこに問い合わせればいいですか？
      pronunciation: wasuremono wa doko ni toiawasereba ii desu ka
      english: Where do I ask about lost property?
      responses:
        - target: 駅の事務室へどうぞ。
          pronunciation: eki no jimushitsu e dōzo
          meaning: At the station office.
        - target: バスの営業所に電話してください。
          pronunciation: basu no eigyōsho ni denwa shite kudasai
          meaning: Ring the bus depot.
    groped:
      target: 痴漢です！駅員さんを呼んでください。
      pronunciation: chikan desu. ekiin-san o yonde kudasai
      english: I’ve been groped! Please call the station staff.
      responses:
        - target: 次の駅で一緒に降りましょう。
          pronunciation: tsugi no eki de issho ni orimashō
          meaning: Let’s get off together at the next stop.
        - target: どの人ですか？
          pronunciation: dono hito desu ka
          meaning: Which person was it?
          answers:
            - target: あの人です。
              pronunciation: ano hito desu
              english: That person.
            - target: 顔は見えませんでした。
              pronunciation: kao wa miemasen deshita
              english: I didn’t see their face.
    report-ticket-machine:
      intent: report_ticket_machine
      target: お金を入れたのに、切符が出てきません。
      pronunciation: okane o ireta noni, kippu ga dete kimasen
      audioText: おかねを入れたのに、切符が出てきません。
      english: The machine took my money but gave no ticket.
      responses:
        - target: いくら入れましたか？
          pronunciation: ikura iremashita ka
          meaning: How much did you put in?
          answers:
            - target: '{yen}です。'
              pronunciation: '{yen} desu'
              english: '{yen}.'
              slots: {yen: fare_yen}
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
        - target: 機械の中を確認します。
          pronunciation: kikai no naka o kakunin shimasu
          meaning: I’ll check inside the machine.
    report-missed-stop:
      intent: report_missed_stop
      target: 乗り過ごしました。どう戻ればいいですか？
      pronunciation: norisugoshimashita. dō modoreba ii desu ka
      english: I’ve missed my stop. How do I get back?
      responses:
        - target: 次で降りて、反対方向に乗ってください。
          pronunciation: tsugi de orite, hantai hōkō ni notte kudasai
          meaning: Get off at the next stop and go the other way.
        - target: 次で降りれば、歩いて戻れます。
          pronunciation: tsugi de orireba, aruite modoremasu
          meaning: Get off at the next stop and you can walk back.
    ask-where-pay-fine:
      intent: ask_where_pay_fine
      target: 罰金はどこで、どうやって払えばいいですか？
      pronunciation: bakkin wa doko de, dō yatte haraeba ii desu ka
      english: Where and how do I pay the fine?
      responses:
        - target: 窓口で、現金でお支払いください。
          pronunciation: madoguchi de, genkin de oshiharai kudasai
          meaning: At the counter, in cash, please.
        - target: 不足分の運賃だけで結構です。
          pronunciation: fusokubun no unchin dake de kekkō desu
          meaning: You only need to pay the rest of the fare.
