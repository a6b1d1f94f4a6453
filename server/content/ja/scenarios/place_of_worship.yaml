note: >-
  These lines suit churches, mosques and other places of worship; Shinto and Buddhist customs are under Shrine & Temple. Many Japanese
  churches, like every mosque, ask you to take off your shoes, and often forbid photographs inside. Cover shoulders and knees, and wait
  outside or at the back during a service.
sections:
  Going in:
    visit-or-pray:
      speakerRole: staff
      target: 見学ですか、お祈りですか？
      pronunciation: kengaku desu ka, oinori desu ka
      english: Are you here to look round or to pray?
      responses:
        - target: 見学です。
          pronunciation: kengaku desu
          meaning: To look round.
        - target: お祈りに来ました。
          pronunciation: oinori ni kimashita
          meaning: I’ve come to pray.
    service-under-way:
      speakerRole: staff
      target: ただいま礼拝中ですので、お静かにお願いします。
      pronunciation: tadaima reihaichū desu node, oshizuka ni onegai shimasu
      english: A service is under way, so please be quiet.
      responses:
        - target: 後ろで待っています。
          pronunciation: ushiro de matte imasu
          meaning: I’ll wait at the back.
        - target: またあとで来ます。
          pronunciation: mata ato de kimasu
          meaning: I’ll come back later.
    shoes-on-shelf:
      speakerRole: staff
      target: 靴は、こちらの棚に入れてください。
      pronunciation: kutsu wa, kochira no tana ni irete kudasai
      english: Please put your shoes on this shelf.
      responses:
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
        - target: 座って脱いでもいいですか？
          pronunciation: suwatte nuide mo ii desu ka
          meaning: May I sit down to take them off?
    ask-visitors-welcome:
      intent: ask_visitors_welcome
      target: 中を見学してもいいですか？
      pronunciation: naka o kengaku shite mo ii desu ka
      english: May visitors look round inside?
      responses:
        - target: どなたでもお入りいただけます。
          pronunciation: donata de mo ohairi itadakemasu
          audioText: どなたでもおハイリいただけます。
          meaning: Anyone may come in.
        - target: 今は結婚式のため、入れません。
          pronunciation: ima wa kekkonshiki no tame, hairemasen
          audioText: 今は結婚式のため、ハイレません。
          meaning: Not now, as there’s a wedding.
    ask-visiting-hours:
      intent: ask_visiting_hours
      target: 見学できるのは何時から何時までですか？
      pronunciation: kengaku dekiru no wa nanji kara nanji made desu ka
      audioText: 見学できるのはなんじからなんじまでですか？
      english: When is it open to visitors?
      responses:
        - target: 九時から五時までです。
          pronunciation: kuji kara goji made desu
          audioText: くじからごじまでです。
          meaning: From nine until five.
        - target: 礼拝の時間以外なら、いつでもどうぞ。
          pronunciation: reihai no jikan igai nara, itsu de mo dōzo
          meaning: Any time outside services.
    ask-worship-entry-fee:
      intent: ask_worship_entry_fee
      target: 入るのに料金はかかりますか？
      pronunciation: hairu no ni ryōkin wa kakarimasu ka
      english: Is there an entrance fee?
      responses:
        - target: 無料です。
          pronunciation: muryō desu
          meaning: It’s free.
        - target: 三百円の献金をお願いしています。
          pronunciation: sanbyaku en no kenkin o onegai shite imasu
          audioText: さんびゃくえんの献金をお願いしています。
          meaning: We ask for a donation of three hundred yen.
    ask-dress-suitable:
      intent: ask_dress_suitable
      target: この服装で大丈夫ですか？
      pronunciation: kono fukusō de daijōbu desu ka
      english: Am I dressed suitably?
      responses:
        - target: はい、そのままどうぞ。
          pronunciation: hai, sono mama dōzo
          meaning: Yes, you’re fine as you are.
        - target: 肩とひざを隠してください。
          pronunciation: kata to hiza o kakushite kudasai
          meaning: Please cover your shoulders and knees.
    ask-cover-head:
      intent: ask_cover_head
      target: 頭を覆ったほうがいいですか？
      pronunciation: atama o ōtta hō ga ii desu ka
      english: Should I cover my head?
      responses:
        - target: 女性はスカーフをお願いします。
          pronunciation: josei wa sukāfu o onegai shimasu
          meaning: Women are asked to wear a scarf.
        - target: 必要ありません。帽子はお取りください。
          pronunciation: hitsuyō arimasen. bōshi wa otori kudasai
          meaning: There’s no need. Please take off any hat.
    ask-borrow-scarf:
      intent: ask_borrow_scarf
      target: 体を覆うものを借りられますか？
      pronunciation: karada o ōu mono o kariraremasu ka
      english: Can I borrow something to cover up?
      responses:
        - target: 入口にあるものをお使いください。
          pronunciation: iriguchi ni aru mono o otsukai kudasai
          audioText: いりぐちにあるものをお使いください。
          meaning: Use one of those at the entrance.
        - target: 貸し出しはしておりません。
          pronunciation: kashidashi wa shite orimasen
          meaning: We don’t lend any.
    ask-remove-shoes:
      intent: ask_remove_shoes
      target: 靴は脱いだほうがいいですか？
      pronunciation: kutsu wa nuida hō ga ii desu ka
      english: Should I take off my shoes?
      responses:
        - target: はい、ここで脱いでください。
          pronunciation: hai, koko de nuide kudasai
          meaning: Yes, take them off here.
        - target: 履いたままで結構です。
          pronunciation: haita mama de kekkō desu
          meaning: You can keep them on.
    ask-worship-step-free:
      intent: ask_worship_step_free
      target: 車椅子で入れる入口はありますか？
      pronunciation: kurumaisu de haireru iriguchi wa arimasu ka
      audioText: くるまいすでハイレるいりぐちはありますか？
      english: Is there a way in for wheelchairs?
      responses:
        - target: 横にスロープがあります。
          pronunciation: yoko ni surōpu ga arimasu
          meaning: There’s a ramp at the side.
        - target: 階段だけですが、お手伝いします。
          pronunciation: kaidan dake desu ga, otetsudai shimasu
          meaning: There are only steps, but we’ll help.
  Worship:
    first-time-here:
      speakerRole: staff
      target: こちらへは初めてお越しですか？
      pronunciation: kochira e wa hajimete okoshi desu ka
      english: Is this your first time with us?
      responses:
        - target: はい、旅行で来ています。
          pronunciation: hai, ryokō de kite imasu
          meaning: Yes, I’m on a trip.
        - target: '{country}から来ました。'
          pronunciation: '{country} kara kimashita'
          meaning: I’m visiting from {country}.
          slots: {country: country}
    ask-service-time:
      intent: ask_service_time
      target: 次の礼拝は何時ですか？
      pronunciation: tsugi no reihai wa nanji desu ka
      audioText: 次の礼拝はなんじですか？
      english: What time is the next service?
      responses:
        - target: 夕方六時からです。
          pronunciation: yūgata rokuji kara desu
          audioText: 夕方ろくじからです。
          meaning: At six in the evening.
        - target: 日曜の朝十時です。
          pronunciation: nichiyō no asa jūji desu
          audioText: 日曜の朝じゅうじです。
          meaning: On Sunday at ten in the morning.
    ask-mass:
      answerInput: time
      target: ミサは何時からですか？
      pronunciation: misa wa nanji kara desu ka
      audioText: ミサはなんじからですか？
      english: What time is Mass?
      responses:
        - target: 朝七時からです。
          pronunciation: asa shichiji kara desu
          audioText: 朝シチジからです。
          meaning: At seven in the morning.
        - target: ここでは、普段ミサはありません。
          pronunciation: koko de wa, fudan misa wa arimasen
          meaning: There’s usually no Mass here.
    ask-friday-prayers:
      answerInput: time
      target: 金曜礼拝は何時からですか？
      pronunciation: kin’yō reihai wa nanji kara desu ka
      audioText: 金曜礼拝はなんじからですか？
      english: What time are Friday prayers?
      responses:
        - target: 十二時半からです。
          pronunciation: jūnijihan kara desu
          audioText: じゅうにじ半からです。
          meaning: At half past twelve.
        - target: 入口の時間表をご覧ください。
          pronunciation: iriguchi no jikanhyō o goran kudasai
          audioText: いりぐちの時間表をご覧ください。
          meaning: See the timetable at the entrance.
    ask-attend-service:
      intent: ask_attend_service
      target: 礼拝に参加してもいいですか？
      pronunciation: reihai ni sanka shite mo ii desu ka
      english: May I attend the service?
      responses:
        - target: もちろんです。お好きな所へどうぞ。
          pronunciation: mochiron desu. osuki na tokoro e dōzo
          meaning: Of course. Sit anywhere you like.
        - target: 今日は信者のみです。
          pronunciation: kyō wa shinja nomi desu
          audioText: きょうは信者のみです。
          meaning: Today it’s for members of the faith only.
    ask-english-service:
      intent: ask_english_service
      target: 英語の礼拝はありますか？
      pronunciation: eigo no reihai wa arimasu ka
      english: Is there a service in English?
      responses:
        - target: 日曜の午後にあります。
          pronunciation: nichiyō no gogo ni arimasu
          meaning: There’s one on Sunday afternoon.
        - target: 日本語だけですが、英語の冊子があります。
          pronunciation: nihongo dake desu ga, eigo no sasshi ga arimasu
          audioText: にほんごだけですが、英語の冊子があります。
          meaning: Only in Japanese, but there’s an English booklet.
    ask-place-to-pray:
      intent: ask_place_to_pray
      target: どこでお祈りできますか？
      pronunciation: doko de oinori dekimasu ka
      english: Where can I pray?
      responses:
        - target: 奥の部屋をお使いください。
          pronunciation: oku no heya o otsukai kudasai
          meaning: Please use the room at the back.
        - target: 女性は二階、男性は一階です。
          pronunciation: josei wa nikai, dansei wa ikkai desu
          audioText: 女性はにかい、男性はいっかいです。
          meaning: Women upstairs, men on the ground floor.
    ask-ablutions:
      target: 礼拝の前に、体を清める場所はありますか？
      pronunciation: reihai no mae ni, karada o kiyomeru basho wa arimasu ka
      english: Is there somewhere to wash before prayer?
      responses:
        - target: 廊下の奥に洗い場があります。
          pronunciation: rōka no oku ni araiba ga arimasu
          meaning: There’s a washing area down the corridor.
        - target: お手洗いの洗面台をお使いください。
          pronunciation: otearai no senmendai o otsukai kudasai
          meaning: Please use the basin in the toilets.
    ask-light-candle:
      intent: ask_light_candle
      target: ろうそくをともしてもいいですか？
      pronunciation: rōsoku o tomoshite mo ii desu ka
      english: May I light a candle?
      responses:
        - target: はい、あちらの台でどうぞ。
          pronunciation: hai, achira no dai de dōzo
          meaning: Yes, at that stand.
        - target: 木造なので、火は使えません。
          pronunciation: mokuzō na node, hi wa tsukaemasen
          meaning: The building is wooden, so no flames are allowed.
  Looking round:
    ask-photos-inside:
      intent: ask_photos_inside
      target: 中で写真を撮ってもいいですか？
      pronunciation: naka de shashin o totte mo ii desu ka
      english: Are photos allowed inside?
      responses:
        - target: お祈りしている人は撮らないでください。
          pronunciation: oinori shite iru hito wa toranaide kudasai
          meaning: Just don’t photograph people at prayer.
        - target: 内部は撮影禁止です。
          pronunciation: naibu wa satsuei kinshi desu
          meaning: No photography inside.
    ask-area-open:
      intent: ask_area_open
      target: この先に入ってもいいですか？
      pronunciation: kono saki ni haitte mo ii desu ka
      english: May I go into this part?
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Yes, go ahead.
        - target: そこから先はご遠慮ください。
          pronunciation: soko kara saki wa goenryo kudasai
          meaning: Please don’t go beyond there.
    ask-building-age:
      intent: ask_building_age
      target: この建物は、建ってから何年になりますか？
      pronunciation: kono tatemono wa, tatte kara nannen ni narimasu ka
      audioText: この建物は、建ってからなんねんになりますか？
      english: How old is this building?
      responses:
        - target: 百年ほどです。
          pronunciation: hyakunen hodo desu
          audioText: ひゃくねんほどです。
          meaning: About a hundred years old.
        - target: 戦後に建て直されました。
          pronunciation: sengo ni tatenaosaremashita
          meaning: It was rebuilt after the war.
    ask-donation:
      intent: ask_donation
      target: 寄付はどこでできますか？
      pronunciation: kifu wa doko de dekimasu ka
      english: Where can I leave a donation?
      responses:
        - target: 出口の箱にお願いします。
          pronunciation: deguchi no hako ni onegai shimasu
          audioText: でぐちの箱にお願いします。
          meaning: In the box by the exit, please.
        - target: お気持ちだけで十分です。
          pronunciation: okimochi dake de jūbun desu
          audioText: お気持ちだけでじゅうぶんです。
          meaning: The thought is enough.
