note: >-
  In Japan a “ropeway” hangs from a cable, while a “cable car” is a funicular on rails. Longer ferries ask you to fill in a passenger form
  before buying a ticket. Wind and waves stop services at short notice, so look for 欠航 or 運休, meaning cancelled, and check the last one
  back.
sections:
  Boat tickets:
    passenger-form:
      speakerRole: staff
      target: 乗船名簿にご記入ください。
      pronunciation: jōsen meibo ni gokinyū kudasai
      english: Please fill in the passenger form.
      responses:
        - target: ローマ字でいいですか？
          pronunciation: rōmaji de ii desu ka
          meaning: Are Roman letters all right?
        - target: 一人一枚ですか？
          pronunciation: hitori ichimai desu ka
          audioText: ひとりいちまいですか？
          meaning: Is it one each?
    one-way-or-return:
      speakerRole: staff
      target: 片道ですか、往復ですか？
      pronunciation: katamichi desu ka, ōfuku desu ka
      english: One way or return?
      responses:
        - target: 片道でお願いします。
          pronunciation: katamichi de onegai shimasu
          meaning: One way, please.
        - target: 往復でお願いします。
          pronunciation: ōfuku de onegai shimasu
          meaning: Return, please.
    buy-ferry-tickets:
      intent: buy_ferry_tickets
      target: 次の船の切符を{tickets}ください。
      pronunciation: tsugi no fune no kippu o {tickets} kudasai
      english: '{tickets} for the next boat, please.'
      slots: {tickets: tickets}
      responses:
        - target: 高速船とフェリー、どちらですか？
          pronunciation: kōsokusen to ferī, dochira desu ka
          meaning: The fast boat or the ferry?
          answers:
            - target: 高速船でお願いします。
              pronunciation: kōsokusen de onegai shimasu
              english: The fast boat, please.
            - target: フェリーでお願いします。
              pronunciation: ferī de onegai shimasu
              english: The ferry, please.
        - target: 次の便は満席です。
          pronunciation: tsugi no bin wa manseki desu
          audioText: 次のびんは満席です。
          meaning: The next one is full.
    ask-next-boat:
      intent: ask_next_boat
      target: 次の船は何時ですか？
      pronunciation: tsugi no fune wa nanji desu ka
      audioText: 次の船はなんじですか？
      english: When’s the next boat?
      responses:
        - target: 十時半に出ます。
          pronunciation: jūjihan ni demasu
          audioText: じゅうじ半に出ます。
          meaning: It leaves at half past ten.
        - target: 今日は欠航です。
          pronunciation: kyō wa kekkō desu
          audioText: きょうは欠航です。
          meaning: Sailings are cancelled today.
    ask-boat-pier:
      intent: ask_boat_pier
      target: 船はどこから出ますか？
      pronunciation: fune wa doko kara demasu ka
      english: Where does the boat leave from?
      responses:
        - target: 二番の桟橋です。
          pronunciation: niban no sanbashi desu
          audioText: にばんの桟橋です。
          meaning: From pier two.
        - target: 別の港から出ます。
          pronunciation: betsu no minato kara demasu
          audioText: 別のみなとから出ます。
          meaning: From a different port.
    confirm-boat-destination:
      intent: confirm_boat_destination
      target: この船は{island}へ行きますか？
      pronunciation: kono fune wa {island} e ikimasu ka
      english: Does this boat go to {island}?
      slots: {island: island}
      responses:
        - target: はい、どうぞお乗りください。
          pronunciation: hai, dōzo onori kudasai
          meaning: Yes, come aboard.
        - target: いいえ、別の船です。
          pronunciation: iie, betsu no fune desu
          meaning: No, that’s another boat.
    ask-crossing-duration:
      intent: ask_crossing_duration
      target: 船でどのくらいかかりますか？
      pronunciation: fune de dono kurai kakarimasu ka
      english: How long is the crossing?
      responses:
        - target: 二十分です。
          pronunciation: nijuppun desu
          audioText: にじゅっぷんです。
          meaning: Twenty minutes.
        - target: 二時間ほどです。
          pronunciation: nijikan hodo desu
          audioText: にじかんほどです。
          meaning: About two hours.
    ask-car-on-ferry:
      intent: ask_car_on_ferry
      target: フェリーに車を載せられますか？
      pronunciation: ferī ni kuruma o noseraremasu ka
      english: Can I take a car on the ferry?
      responses:
        - target: はい、車検証はお持ちですか？
          pronunciation: hai, shakenshō wa omochi desu ka
          meaning: Yes. Do you have the vehicle certificate?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 車から取ってきます。
              pronunciation: kuruma kara totte kimasu
              english: I’ll fetch it from the car.
        - target: この船は人と自転車だけです。
          pronunciation: kono fune wa hito to jitensha dake desu
          meaning: This boat takes only people and bicycles.
    ask-boat-trip:
      intent: ask_boat_trip
      target: 今日、遊覧船は出ますか？
      pronunciation: kyō, yūransen wa demasu ka
      audioText: きょう、遊覧船は出ますか？
      english: Is there a boat trip today?
      responses:
        - target: はい、次は一時です。
          pronunciation: hai, tsugi wa ichiji desu
          audioText: はい、次はイチジです。
          meaning: Yes, the next is at one.
        - target: 風が強いので、中止です。
          pronunciation: kaze ga tsuyoi node, chūshi desu
          meaning: It’s off because of the wind.
    ask-last-boat:
      intent: ask_last_boat
      target: 帰りの最終の船は何時ですか？
      pronunciation: kaeri no saishū no fune wa nanji desu ka
      audioText: 帰りの最終の船はなんじですか？
      english: When’s the last boat back?
      responses:
        - target: 夕方五時十分です。
          pronunciation: yūgata goji juppun desu
          audioText: 夕方ごじじゅっぷんです。
          meaning: At ten past five in the afternoon.
        - target: 天候によっては早まります。
          pronunciation: tenkō ni yotte wa hayamarimasu
          meaning: It may be earlier, depending on the weather.
  On board:
    watch-your-step:
      speakerRole: staff
      target: 揺れますので、足元にご注意ください。
      pronunciation: yuremasu node, ashimoto ni gochūi kudasai
      english: It rocks, so please watch your step.
      responses:
        - target: はい、気をつけます。
          pronunciation: hai, ki o tsukemasu
          meaning: Yes, I’ll be careful.
        - target: 手を貸してもらえますか？
          pronunciation: te o kashite moraemasu ka
          meaning: Could you give me a hand?
    ask-board-with-wheelchair:
      intent: ask_board_with_wheelchair
      target: 車椅子のまま乗れますか？
      pronunciation: kurumaisu no mama noremasu ka
      audioText: くるまいすのまま乗れますか？
      english: Can I get on with a wheelchair?
      responses:
        - target: はい、係員がお手伝いします。
          pronunciation: hai, kakariin ga otetsudai shimasu
          meaning: Yes, staff will help you.
        - target: 乗り場に階段があるので、難しいです。
          pronunciation: noriba ni kaidan ga aru node, muzukashii desu
          meaning: It’s difficult, as there are steps to board.
    ask-sea-rough:
      intent: ask_sea_rough
      target: 今日は波が高いですか？
      pronunciation: kyō wa nami ga takai desu ka
      audioText: きょうは波が高いですか？
      english: Is the water rough today?
      responses:
        - target: 今日は穏やかです。
          pronunciation: kyō wa odayaka desu
          audioText: きょうは穏やかです。
          meaning: It’s calm today.
        - target: かなり揺れると思います。
          pronunciation: kanari yureru to omoimasu
          meaning: I expect it’ll be quite rough.
    ask-sit-on-deck:
      intent: ask_sit_on_deck
      target: デッキに座ってもいいですか？
      pronunciation: dekki ni suwatte mo ii desu ka
      english: Can we sit out on deck?
      responses:
        - target: はい、後ろのデッキへどうぞ。
          pronunciation: hai, ushiro no dekki e dōzo
          meaning: Yes, on the rear deck.
        - target: 航行中は外に出られません。
          pronunciation: kōkōchū wa soto ni deraremasen
          meaning: You can’t go outside while we’re moving.
    ask-life-jackets:
      intent: ask_life_jackets
      target: 救命胴衣はどこですか？
      pronunciation: kyūmeidōi wa doko desu ka
      english: Where are the life jackets?
      responses:
        - target: 座席の下にあります。
          pronunciation: zaseki no shita ni arimasu
          meaning: Under your seat.
        - target: 子ども用は、この棚の中です。
          pronunciation: kodomoyō wa, kono tana no naka desu
          meaning: The children’s ones are in this cupboard.
    report-seasick:
      intent: report_seasick
      target: 船に酔いました。
      pronunciation: fune ni yoimashita
      english: I feel seasick.
      responses:
        - target: この袋をお使いください。
          pronunciation: kono fukuro o otsukai kudasai
          meaning: Please use this bag.
        - target: 真ん中の席は、揺れが少ないですよ。
          pronunciation: mannaka no seki wa, yure ga sukunai desu yo
          meaning: The middle seats move less.
  Cable car:
    next-car:
      speakerRole: staff
      target: 次の便までお待ちください。
      pronunciation: tsugi no bin made omachi kudasai
      audioText: 次のびんまでお待ちください。
      english: Please wait for the next one.
      responses:
        - target: 何分後ですか？
          pronunciation: nanpungo desu ka
          audioText: なんぷん後ですか？
          meaning: In how many minutes?
        - target: 分かりました。待ちます。
          pronunciation: wakarimashita. machimasu
          meaning: All right, I’ll wait.
    ask-cable-car-running:
      intent: ask_cable_car_running
      target: ロープウェイは動いていますか？
      pronunciation: rōpuwei wa ugoite imasu ka
      english: Is the cable car running?
      responses:
        - target: はい、十五分おきに出ています。
          pronunciation: hai, jūgofun oki ni dete imasu
          audioText: はい、じゅうごふんおきに出ています。
          meaning: Yes, every fifteen minutes.
        - target: 強風のため運休しています。
          pronunciation: kyōfū no tame unkyū shite imasu
          meaning: It’s stopped by high winds.
    buy-cable-car-return:
      intent: buy_cable_car_return
      target: 山頂まで、往復券を{returns}ください。
      pronunciation: sanchō made, ōfukuken o {returns} kudasai
      english: '{returns} to the top, please.'
      slots: {returns: returns}
      responses:
        - target: 帰りも使うので、なくさないでください。
          pronunciation: kaeri mo tsukau node, nakusanaide kudasai
          meaning: Don’t lose the ticket, as you need it to come down.
        - target: 今からだと、上にいられるのは二十分です。
          pronunciation: ima kara da to, ue ni irareru no wa nijuppun desu
          audioText: 今からだと、上にいられるのはにじゅっぷんです。
          meaning: If you go now, you’ll have twenty minutes at the top.
    buy-cable-car-single:
      intent: buy_cable_car_single
      target: 上りの片道券を一枚ください。
      pronunciation: nobori no katamichiken o ichimai kudasai
      audioText: のぼりの片道券をいちまいください。
      english: One way up, please.
      responses:
        - target: 帰りは歩きますか？
          pronunciation: kaeri wa arukimasu ka
          meaning: Are you walking down?
          answers:
            - target: はい、歩いて下山します。
              pronunciation: hai, aruite gezan shimasu
              audioText: はい、歩いてげざんします。
              english: Yes, I’ll walk down.
            - target: まだ決めていません。
              pronunciation: mada kimete imasen
              english: I haven’t decided yet.
        - target: 登山道が閉鎖中なので、往復のみです。
          pronunciation: tozandō ga heisachū na node, ōfuku nomi desu
          audioText: とざんどうが閉鎖中なので、往復のみです。
          meaning: The trail is closed, so it’s returns only.
    ask-view-at-top:
      intent: ask_view_at_top
      target: 山頂は晴れていますか？
      pronunciation: sanchō wa harete imasu ka
      english: Is it clear at the top?
      responses:
        - target: 遠くまでよく見えますよ。
          pronunciation: tōku made yoku miemasu yo
          meaning: You can see a long way.
        - target: 霧で何も見えません。
          pronunciation: kiri de nani mo miemasen
          audioText: 霧でなにも見えません。
          meaning: It’s foggy, and you can’t see anything.
    ask-last-ride-down:
      intent: ask_last_ride_down
      target: 下りの最終は何時ですか？
      pronunciation: kudari no saishū wa nanji desu ka
      audioText: くだりの最終はなんじですか？
      english: When’s the last ride down?
      responses:
        - target: 五時ちょうどです。
          pronunciation: goji chōdo desu
          audioText: ごじちょうどです。
          meaning: At five exactly.
        - target: 今日は夜九時まであります。
          pronunciation: kyō wa yoru kuji made arimasu
          audioText: きょうは夜くじまであります。
          meaning: Today it runs until nine at night.
    buy-ski-pass:
      intent: buy_ski_pass
      target: リフトの{pass}をください。
      pronunciation: rifuto no {pass} o kudasai
      english: A ski pass for {pass}, please.
      slots: {pass: ski_pass}
      responses:
        - target: カードの保証金が別にかかります。
          pronunciation: kādo no hoshōkin ga betsu ni kakarimasu
          meaning: There’s also a deposit for the card.
        - target: すみません、その券は扱っていません。
          pronunciation: sumimasen, sono ken wa atsukatte imasen
          meaning: Sorry, we don’t sell that pass.
