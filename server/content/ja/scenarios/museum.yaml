note: >-
  Many museums close on Mondays, and last entry is usually half an hour before closing. Photography rules change from room to room, so look
  for the signs or ask. Castles and old houses have you take off your shoes, which makes socks a good idea.
sections:
  Tickets:
    adults:
      intent: buy_museum_tickets
      target: '{adults}でお願いします。'
      pronunciation: '{adults} de onegai shimasu'
      english: '{adults}, please.'
      slots: {adults: adults}
      responses:
        - target: お一人様、千円でございます。
          pronunciation: ohitori-sama, sen en de gozaimasu
          audioText: おひとり様、せんえんでございます。
          meaning: It’s a thousand yen each.
        - target: あちらの券売機でお求めください。
          pronunciation: achira no kenbaiki de omotome kudasai
          meaning: Please buy them from that machine.
    which-show:
      speakerRole: staff
      target: 特別展もご覧になりますか？
      pronunciation: tokubetsuten mo goran ni narimasu ka
      english: Will you be seeing the special exhibition too?
      responses:
        - target: はい、両方見ます。
          pronunciation: hai, ryōhō mimasu
          meaning: Yes, both.
        - target: 常設展だけでいいです。
          pronunciation: jōsetsuten dake de ii desu
          meaning: Just the permanent collection.
    timed:
      speakerRole: staff
      target: 日時指定のご予約はお済みですか？
      pronunciation: nichiji shitei no goyoyaku wa osumi desu ka
      english: Have you booked a time slot?
      responses:
        - target: はい、この画面です。
          pronunciation: hai, kono gamen desu
          meaning: Yes, it’s on this screen.
        - target: していません。今できますか？
          pronunciation: shite imasen. ima dekimasu ka
          meaning: No. Can I do it now?
    same-day:
      target: 当日券はありますか？
      pronunciation: tōjitsuken wa arimasu ka
      english: Are there tickets for today?
      responses:
        - target: 二時の回からございます。
          pronunciation: niji no kai kara gozaimasu
          meaning: From the two o’clock slot onwards.
        - target: 本日分は完売しました。
          pronunciation: honjitsubun wa kanbai shimashita
          meaning: Today is sold out.
    student:
      intent: ask_student_discount
      target: 学生割引はありますか？
      pronunciation: gakusei waribiki wa arimasu ka
      english: Is there a student discount?
      responses:
        - target: 学生証をお見せください。
          pronunciation: gakuseishō o omise kudasai
          meaning: Please show your student card.
        - target: 高校生までとなります。
          pronunciation: kōkōsei made to narimasu
          meaning: Only up to secondary school.
    senior:
      intent: ask_senior_discount
      target: シニア料金はありますか？
      pronunciation: shinia ryōkin wa arimasu ka
      english: Is there a rate for seniors?
      responses:
        - target: 六十五歳以上は半額です。
          pronunciation: rokujūgosai ijō wa hangaku desu
          meaning: It’s half price from sixty-five.
        - target: 市内にお住まいの方のみです。
          pronunciation: shinai ni osumai no kata nomi desu
          audioText: 市内にお住まいのかたのみです。
          meaning: Only for city residents.
    child:
      intent: ask_children_free
      target: 子どもも入場料がかかりますか？
      pronunciation: kodomo mo nyūjōryō ga kakarimasu ka
      english: Do children have to pay?
      responses:
        - target: 中学生以下は無料です。
          pronunciation: chūgakusei ika wa muryō desu
          meaning: It’s free up to about age fifteen.
        - target: 六歳から三百円です。
          pronunciation: rokusai kara sanbyaku en desu
          meaning: Three hundred yen from age six.
    combined:
      target: ほかの施設との共通券はありますか？
      pronunciation: hoka no shisetsu to no kyōtsūken wa arimasu ka
      english: Is there a joint ticket with other sights?
      responses:
        - target: 庭園とのセットがございます。
          pronunciation: teien to no setto ga gozaimasu
          meaning: There’s one with the garden.
        - target: それぞれ別になります。
          pronunciation: sorezore betsu ni narimasu
          meaning: Each is separate.
    last-entry:
      intent: ask_last_entry
      target: 最終入場は何時ですか？
      pronunciation: saishū nyūjō wa nanji desu ka
      audioText: 最終入場はなんじですか？
      english: When is last entry?
      responses:
        - target: 四時半です。
          pronunciation: yoji han desu
          audioText: よじ半です。
          meaning: Half past four.
        - target: 本日の受付は終了しました。
          pronunciation: honjitsu no uketsuke wa shūryō shimashita
          meaning: Entry has closed for today.
    closed-day:
      target: 休館日はいつですか？
      pronunciation: kyūkanbi wa itsu desu ka
      english: Which day are you closed?
      responses:
        - target: 毎週月曜日です。
          pronunciation: maishū getsuyōbi desu
          meaning: Every Monday.
        - target: 年末年始だけです。
          pronunciation: nenmatsu nenshi dake desu
          meaning: Only over New Year.
    queue:
      target: 最後尾はどこですか？
      pronunciation: saikōbi wa doko desu ka
      english: Where’s the end of the queue?
      responses:
        - target: 看板を持った係員の所です。
          pronunciation: kanban o motta kakariin no tokoro desu
          meaning: By the attendant holding the sign.
        - target: チケットをお持ちなら並ばず入れます。
          pronunciation: chiketto o omochi nara narabazu hairemasu
          audioText: チケットをお持ちなら並ばずハイレます。
          meaning: With a ticket you can go straight in.
    state-online-booking:
      intent: state_online_booking
      target: ネットで予約しています。
      pronunciation: netto de yoyaku shite imasu
      english: I’ve booked online.
      responses:
        - target: QRコードをお見せください。
          pronunciation: kyūāru kōdo o omise kudasai
          meaning: Please show your QR code.
        - target: ご予約の時間まで、こちらでお待ちください。
          pronunciation: goyoyaku no jikan made, kochira de omachi kudasai
          meaning: Please wait here until your time slot.
  Going in:
    locker:
      speakerRole: staff
      target: 大きなお荷物はロッカーにお預けください。
      pronunciation: ōkina onimotsu wa rokkā ni oazuke kudasai
      english: Please put large bags in a locker.
      responses:
        - target: 小銭が必要ですか？
          pronunciation: kozeni ga hitsuyō desu ka
          meaning: Do I need coins?
        - target: 大きすぎて入りません。
          pronunciation: ōkisugite hairimasen
          meaning: It’s too big to fit.
    shoes:
      speakerRole: staff
      target: こちらで靴をお脱ぎください。
      pronunciation: kochira de kutsu o onugi kudasai
      english: Please take off your shoes here.
      responses:
        - target: 靴は持って行きますか？
          pronunciation: kutsu wa motte ikimasu ka
          meaning: Do I carry them with me?
        - target: 椅子を借りてもいいですか？
          pronunciation: isu o karite mo ii desu ka
          meaning: May I use a chair?
    leaflet:
      target: 英語のパンフレットはありますか？
      pronunciation: eigo no panfuretto wa arimasu ka
      english: Is there an English leaflet?
      responses:
        - target: こちらをお持ちください。
          pronunciation: kochira o omochi kudasai
          meaning: Take this one.
        - target: このコードから読めます。
          pronunciation: kono kōdo kara yomemasu
          meaning: You can read it through this code.
    audio:
      target: 音声ガイドを借りたいです。
      pronunciation: onsei gaido o karitai desu
      english: I’d like to hire an audio guide.
      responses:
        - target: 英語でよろしいですか？
          pronunciation: eigo de yoroshii desu ka
          meaning: In English?
          answers:
            - target: はい、英語でお願いします。
              pronunciation: hai, eigo de onegai shimasu
              english: Yes, in English, please.
            - target: ほかの言語はありますか？
              pronunciation: hoka no gengo wa arimasu ka
              english: Are there other languages?
        - target: ご自分のスマホで聞けます。
          pronunciation: gojibun no sumaho de kikemasu
          meaning: You can listen on your own phone.
    tour:
      target: 英語のガイドツアーはありますか？
      pronunciation: eigo no gaido tsuā wa arimasu ka
      english: Is there a guided tour in English?
      responses:
        - target: ボランティアが無料でご案内します。
          pronunciation: borantia ga muryō de goannai shimasu
          meaning: Volunteers take you round for free.
        - target: 日本語のみです。
          pronunciation: nihongo nomi desu
          meaning: Only in Japanese.
    duration:
      answerInput: number
      target: 全部見るのにどのくらいかかりますか？
      pronunciation: zenbu miru no ni dono kurai kakarimasu ka
      english: How long does it take to see everything?
      responses:
        - target: 一時間半ほどです。
          pronunciation: ichijikan han hodo desu
          meaning: About an hour and a half.
        - target: じっくり見ると半日です。
          pronunciation: jikkuri miru to hannichi desu
          meaning: Half a day if you take your time.
    re-entry:
      target: 再入場はできますか？
      pronunciation: sainyūjō wa dekimasu ka
      english: Can I come back in?
      responses:
        - target: 当日なら半券で入れます。
          pronunciation: tōjitsu nara hanken de hairemasu
          audioText: 当日なら半券でハイレます。
          meaning: Yes, today, with your stub.
        - target: 一度出ると入れません。
          pronunciation: ichido deru to hairemasen
          audioText: 一度出るとハイレません。
          meaning: Not once you’ve left.
    ask-audio-guide:
      intent: ask_audio_guide
      target: 英語の音声ガイドはありますか？
      pronunciation: eigo no onsei gaido wa arimasu ka
      english: Do you have an audio guide in English?
      responses:
        - target: はい、一台六百円です。
          pronunciation: hai, ichidai roppyaku en desu
          audioText: はい、いちだいろっぴゃくえんです。
          meaning: Yes, it’s six hundred yen.
        - target: 申し訳ありません、日本語のみです。
          pronunciation: mōshiwake arimasen, nihongo nomi desu
          audioText: 申し訳ありません、にほんごのみです。
          meaning: I’m sorry, only in Japanese.
    ask-guided-tour-time:
      intent: ask_guided_tour_time
      target: 次の英語のツアーは何時ですか？
      pronunciation: tsugi no eigo no tsuā wa nanji desu ka
      audioText: 次の英語のツアーはなんじですか？
      english: When’s the next tour in English?
      responses:
        - target: 午後二時からです。
          pronunciation: gogo niji kara desu
          audioText: 午後にじからです。
          meaning: At two in the afternoon.
        - target: 本日は英語のツアーがございません。
          pronunciation: honjitsu wa eigo no tsuā ga gozaimasen
          meaning: There’s no English tour today.
    ask-cloakroom:
      intent: ask_cloakroom
      target: クロークはどこですか？
      pronunciation: kurōku wa doko desu ka
      english: Where’s the cloakroom?
      responses:
        - target: 受付の左手です。
          pronunciation: uketsuke no hidarite desu
          meaning: To the left of reception.
        - target: クロークはないので、ロッカーをお使いください。
          pronunciation: kurōku wa nai node, rokkā o otsukai kudasai
          meaning: There isn’t one, so please use the lockers.
  Access:
    wheelchair:
      target: 車椅子で回れますか？
      pronunciation: kurumaisu de mawaremasu ka
      english: Can I get round in a wheelchair?
      responses:
        - target: 全館バリアフリーです。
          pronunciation: zenkan bariafurī desu
          meaning: The whole building is step-free.
        - target: 一階のみご覧いただけます。
          pronunciation: ikkai nomi goran itadakemasu
          meaning: Only the ground floor.
    pushchair:
      target: ベビーカーは預けられますか？
      pronunciation: bebīkā wa azukeraremasu ka
      english: Can I leave the pushchair?
      responses:
        - target: 受付でお預かりします。
          pronunciation: uketsuke de oazukari shimasu
          meaning: We’ll keep it at reception.
        - target: そのままお入りいただけます。
          pronunciation: sono mama ohairi itadakemasu
          audioText: そのままおハイリいただけます。
          meaning: You can take it in.
    rest:
      target: 座って休める所はありますか？
      pronunciation: suwatte yasumeru tokoro wa arimasu ka
      english: Is there somewhere to sit down?
      responses:
        - target: 廊下にベンチがございます。
          pronunciation: rōka ni benchi ga gozaimasu
          meaning: There are benches in the corridor.
        - target: 休憩室は一階です。
          pronunciation: kyūkeishitsu wa ikkai desu
          meaning: The rest area is on the ground floor.
    ask-companion-free:
      intent: ask_companion_free
      target: 障害のある人の付き添いも料金がかかりますか？
      pronunciation: shōgai no aru hito no tsukisoi mo ryōkin ga kakarimasu ka
      english: Does a disabled visitor’s companion pay?
      responses:
        - target: 付き添いの方は一名まで無料です。
          pronunciation: tsukisoi no kata wa ichimei made muryō desu
          audioText: 付き添いのカタはイチメイまで無料です。
          meaning: One companion goes free.
        - target: 障害の証明書はお持ちですか？
          pronunciation: shōgai no shōmeisho wa omochi desu ka
          meaning: Do you have proof of disability?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 今は持っていません。
              pronunciation: ima wa motte imasen
              english: I don’t have it with me.
    ask-step-free-route:
      intent: ask_step_free_route
      target: 段差のない順路はありますか？
      pronunciation: dansa no nai junro wa arimasu ka
      english: Is there a step-free route?
      responses:
        - target: エレベーターでご案内します。
          pronunciation: erebētā de goannai shimasu
          meaning: We’ll take you by the lift.
        - target: 古い建物なので、階段がございます。
          pronunciation: furui tatemono na node, kaidan ga gozaimasu
          meaning: It’s an old building, so there are stairs.
    ask-borrow-wheelchair:
      intent: ask_borrow_wheelchair
      target: 車椅子を借りられますか？
      pronunciation: kurumaisu o kariraremasu ka
      audioText: くるまいすを借りられますか？
      english: Can I borrow a wheelchair?
      responses:
        - target: はい、無料でお貸ししています。
          pronunciation: hai, muryō de okashi shite imasu
          meaning: Yes, we lend them free.
        - target: ただいま、すべて使用中です。
          pronunciation: tadaima, subete shiyōchū desu
          meaning: They’re all in use at the moment.
  Looking round:
    route:
      target: 順路はどちらですか？
      pronunciation: junro wa dochira desu ka
      english: Which way does the route go?
      responses:
        - target: 矢印に沿ってお進みください。
          pronunciation: yajirushi ni sotte osusumi kudasai
          meaning: Follow the arrows.
        - target: お好きな所からどうぞ。
          pronunciation: osuki na tokoro kara dōzo
          meaning: Start wherever you like.
    highlight:
      intent: ask_museum_highlights
      target: 一番の見どころは何ですか？
      pronunciation: ichiban no midokoro wa nan desu ka
      audioText: 一番の見どころはなんですか？
      english: What’s the highlight?
      responses:
        - target: 二階の屏風です。
          pronunciation: nikai no byōbu desu
          audioText: 二階のびょうぶです。
          meaning: The folding screens upstairs.
        - target: 地図に丸を付けますね。
          pronunciation: chizu ni maru o tsukemasu ne
          meaning: I’ll circle it on the map.
    photos:
      intent: ask_photos_allowed
      target: ここは撮影してもいいですか？
      pronunciation: koko wa satsuei shite mo ii desu ka
      english: May I take photos here?
      responses:
        - target: フラッシュなしなら大丈夫です。
          pronunciation: furasshu nashi nara daijōbu desu
          meaning: Yes, without flash.
        - target: この部屋は撮影禁止です。
          pronunciation: kono heya wa satsuei kinshi desu
          meaning: No photography in this room.
    on-show:
      target: この作品は今、展示されていますか？
      pronunciation: kono sakuhin wa ima, tenji sarete imasu ka
      english: Is this work on display now?
      responses:
        - target: 次の部屋にございます。
          pronunciation: tsugi no heya ni gozaimasu
          meaning: It’s in the next room.
        - target: 展示替えで、今は出ておりません。
          pronunciation: tenjigae de, ima wa dete orimasen
          meaning: It’s been rotated off display.
    original:
      target: これは本物ですか？
      pronunciation: kore wa honmono desu ka
      english: Is this the original?
      responses:
        - target: はい、実物です。
          pronunciation: hai, jitsubutsu desu
          meaning: Yes, it’s the real thing.
        - target: こちらは複製です。
          pronunciation: kochira wa fukusei desu
          meaning: This is a replica.
    period:
      target: いつの時代のものですか？
      pronunciation: itsu no jidai no mono desu ka
      english: What period is it from?
      responses:
        - target: 江戸時代の初めです。
          pronunciation: edo jidai no hajime desu
          meaning: The early Edo period.
        - target: 約千年前のものです。
          pronunciation: yaku sennen mae no mono desu
          meaning: It’s about a thousand years old.
    artist:
      target: 作者は誰ですか？
      pronunciation: sakusha wa dare desu ka
      english: Who is the artist?
      responses:
        - target: 北斎です。
          pronunciation: hokusai desu
          audioText: ほくさいです。
          meaning: Hokusai.
        - target: 作者は分かっておりません。
          pronunciation: sakusha wa wakatte orimasen
          meaning: The artist is unknown.
    touch:
      target: 触ってもいいですか？
      pronunciation: sawatte mo ii desu ka
      english: May I touch it?
      responses:
        - target: こちらは体験用なのでどうぞ。
          pronunciation: kochira wa taiken’yō na node dōzo
          meaning: Yes, this one is for handling.
        - target: お手を触れないでください。
          pronunciation: ote o furenaide kudasai
          meaning: Please don’t touch.
    sketch:
      target: スケッチをしてもいいですか？
      pronunciation: suketchi o shite mo ii desu ka
      english: May I sketch?
      responses:
        - target: 鉛筆でしたら結構です。
          pronunciation: enpitsu deshitara kekkō desu
          meaning: Yes, in pencil.
        - target: 混雑時はご遠慮ください。
          pronunciation: konzatsuji wa goenryo kudasai
          meaning: Not when it’s busy, please.
    no-drinks:
      speakerRole: staff
      target: 展示室でのご飲食はご遠慮ください。
      pronunciation: tenjishitsu de no goinshoku wa goenryo kudasai
      english: Please don’t eat or drink in the galleries.
      responses:
        - target: すみません、しまいます。
          pronunciation: sumimasen, shimaimasu
          meaning: Sorry, I’ll put it away.
        - target: どこなら飲めますか？
          pronunciation: doko nara nomemasu ka
          meaning: Where can I have a drink?
    film:
      target: 映像に英語の字幕は付きますか？
      pronunciation: eizō ni eigo no jimaku wa tsukimasu ka
      english: Does the film have English subtitles?
      responses:
        - target: はい、次の回に付きます。
          pronunciation: hai, tsugi no kai ni tsukimasu
          meaning: Yes, at the next showing.
        - target: 字幕はございません。
          pronunciation: jimaku wa gozaimasen
          meaning: There are no subtitles.
    garden:
      target: お庭にも出られますか？
      pronunciation: oniwa ni mo deraremasu ka
      english: Can I go out into the garden too?
      responses:
        - target: そちらの扉からどうぞ。
          pronunciation: sochira no tobira kara dōzo
          meaning: Yes, through that door.
        - target: 雨のため閉めております。
          pronunciation: ame no tame shimete orimasu
          meaning: It’s closed because of the rain.
  Leaving:
    closing:
      speakerRole: staff
      target: まもなく閉館のお時間です。
      pronunciation: mamonaku heikan no ojikan desu
      english: We’ll be closing shortly.
      responses:
        - target: 出口はどちらですか？
          pronunciation: deguchi wa dochira desu ka
          meaning: Which way is the exit?
        - target: 売店はまだ開いていますか？
          pronunciation: baiten wa mada aite imasu ka
          audioText: 売店はまだあいていますか？
          meaning: Is the shop still open?
    stamp:
      target: 記念スタンプはどこですか？
      pronunciation: kinen sutanpu wa doko desu ka
      english: Where is the souvenir stamp?
      responses:
        - target: 出口の手前の台にございます。
          pronunciation: deguchi no temae no dai ni gozaimasu
          meaning: On the stand just before the exit.
        - target: 受付でお出しします。
          pronunciation: uketsuke de odashi shimasu
          meaning: We keep it at reception.
    postcard:
      target: この絵のポストカードはありますか？
      pronunciation: kono e no posutokādo wa arimasu ka
      english: Is there a postcard of this picture?
      responses:
        - target: そちらの棚です。
          pronunciation: sochira no tana desu
          meaning: On that rack.
        - target: その作品のものはございません。
          pronunciation: sono sakuhin no mono wa gozaimasen
          meaning: Not of that work.
    catalogue:
      target: 図録に英語の解説はありますか？
      pronunciation: zuroku ni eigo no kaisetsu wa arimasu ka
      english: Does the catalogue have English text?
      responses:
        - target: 巻末に載っております。
          pronunciation: kanmatsu ni notte orimasu
          meaning: Yes, at the back.
        - target: 作品名だけです。
          pronunciation: sakuhinmei dake desu
          meaning: Only the titles.
    shop-only:
      target: ショップだけ利用できますか？
      pronunciation: shoppu dake riyō dekimasu ka
      english: Can I visit just the shop?
      responses:
        - target: はい、チケットは要りません。
          pronunciation: hai, chiketto wa irimasen
          meaning: Yes, you don’t need a ticket.
        - target: 入館された方のみです。
          pronunciation: nyūkan sareta kata nomi desu
          audioText: 入館されたかたのみです。
          meaning: It’s for ticket holders only.
    locker-key:
      target: ロッカーの鍵をなくしました。
      pronunciation: rokkā no kagi o nakushimashita
      english: I’ve lost my locker key.
      responses:
        - target: 番号は覚えていらっしゃいますか？
          pronunciation: bangō wa oboete irasshaimasu ka
          meaning: Do you remember the number?
          answers:
            - target: '{number}です。'
              pronunciation: '{number} desu'
              english: It’s number {number}.
              slots: {number: number}
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
        - target: 一つ届いておりますよ。
          pronunciation: hitotsu todoite orimasu yo
          meaning: One has been handed in.
    separated:
      target: 中で家族とはぐれました。
      pronunciation: naka de kazoku to haguremashita
      english: I’ve lost my family inside.
      responses:
        - target: 館内放送をいたしましょうか？
          pronunciation: kannai hōsō o itashimashō ka
          meaning: Shall we make an announcement?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: もう少し自分で探します。
              pronunciation: mō sukoshi jibun de sagashimasu
              english: I’ll look a little longer myself.
        - target: 出口は一つなので、こちらでお待ちください。
          pronunciation: deguchi wa hitotsu na node, kochira de omachi kudasai
          meaning: There’s only one exit, so wait here.
