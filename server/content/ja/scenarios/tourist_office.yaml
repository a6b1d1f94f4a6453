note: >-
  Look for 観光案内所, usually in or beside the main station. Staff have English maps and bus timetables, know which day pass pays off, and can
  often arrange a volunteer guide. Many museums close on Mondays, and blossom and autumn leaves shift each year, so ask about today.
sections:
  What to see:
    from-where:
      speakerRole: staff
      target: どちらの国からお越しですか？
      pronunciation: dochira no kuni kara okoshi desu ka
      english: Which country are you visiting from?
      responses:
        - target: '{country}から来ました。'
          pronunciation: '{country} kara kimashita'
          meaning: I’m from {country}.
          slots: {country: country}
        - target: 日本に住んでいます。
          pronunciation: nihon ni sunde imasu
          audioText: にほんに住んでいます。
          meaning: I live in Japan.
    how-long-here:
      speakerRole: staff
      target: こちらには、どのくらいご滞在ですか？
      pronunciation: kochira ni wa, dono kurai gotaizai desu ka
      english: How long are you staying here?
      responses:
        - target: '{duration}です。'
          pronunciation: '{duration} desu'
          meaning: For {duration}.
          slots: {duration: duration=two_days}
        - target: 日帰りです。
          pronunciation: higaeri desu
          meaning: Just for the day.
    interests:
      speakerRole: staff
      target: どんなものにご興味がありますか？
      pronunciation: donna mono ni gokyōmi ga arimasu ka
      english: What are you interested in?
      responses:
        - target: お寺や歴史です。
          pronunciation: otera ya rekishi desu
          meaning: Temples and history.
        - target: 自然です。
          pronunciation: shizen desu
          meaning: Nature.
        - target: 食べ物です。
          pronunciation: tabemono desu
          meaning: Food.
    ask-town-map:
      intent: ask_town_map
      target: この街の地図はありますか？
      pronunciation: kono machi no chizu wa arimasu ka
      english: Do you have a map of the town?
      responses:
        - target: 英語版をどうぞ。
          pronunciation: eigoban o dōzo
          meaning: Here’s the English one.
        - target: 紙は切らしていますが、このコードで見られます。
          pronunciation: kami wa kirashite imasu ga, kono kōdo de miraremasu
          meaning: We’re out of paper ones, but this code shows it.
    ask-sights:
      intent: ask_sights
      target: この辺りの見どころはどこですか？
      pronunciation: kono atari no midokoro wa doko desu ka
      english: What’s worth seeing here?
      responses:
        - target: 地図に丸を付けますね。
          pronunciation: chizu ni maru o tsukemasu ne
          meaning: I’ll circle the places on the map.
        - target: お時間はどのくらいありますか？
          pronunciation: ojikan wa dono kurai arimasu ka
          meaning: How much time do you have?
          answers:
            - target: 二、三時間です。
              pronunciation: ni, sanjikan desu
              audioText: にさんじかんです。
              english: Two or three hours.
            - target: '{duration}あります。'
              pronunciation: '{duration} arimasu'
              english: I have {duration}.
              slots: {duration: duration=one_day}
    ask-events:
      intent: ask_events
      target: 今夜、何かイベントはありますか？
      pronunciation: kon’ya, nanika ibento wa arimasu ka
      audioText: 今夜、なにかイベントはありますか？
      english: What’s on tonight?
      responses:
        - target: 神社でお祭りがあります。
          pronunciation: jinja de omatsuri ga arimasu
          meaning: There’s a festival at the shrine.
        - target: 今夜は特にありません。
          pronunciation: kon’ya wa toku ni arimasen
          meaning: Nothing in particular tonight.
    ask-blossom:
      target: 今、桜や紅葉が見頃の場所はありますか？
      pronunciation: ima, sakura ya kōyō ga migoro no basho wa arimasu ka
      audioText: 今、桜やこうようが見頃の場所はありますか？
      english: Are the cherry blossoms or autumn leaves at their best anywhere now?
      responses:
        - target: この公園がちょうど見頃です。
          pronunciation: kono kōen ga chōdo migoro desu
          meaning: This park is at its peak.
        - target: 今は時期ではありません。
          pronunciation: ima wa jiki de wa arimasen
          meaning: It isn’t the season now.
    ask-day-trip:
      intent: ask_day_trip
      target: 日帰りでおすすめの場所はありますか？
      pronunciation: higaeri de osusume no basho wa arimasu ka
      english: Can you suggest a day trip?
      responses:
        - target: この温泉地なら、電車で一時間です。
          pronunciation: kono onsenchi nara, densha de ichijikan desu
          audioText: この温泉地なら、電車でいちじかんです。
          meaning: This hot-spring town is an hour by train.
        - target: お車はありますか？
          pronunciation: okuruma wa arimasu ka
          meaning: Do you have a car?
          answers:
            - target: はい、あります。
              pronunciation: hai, arimasu
              english: Yes, I do.
            - target: いいえ、ありません。
              pronunciation: iie, arimasen
              english: No, I don’t.
    ask-child-activities:
      intent: ask_child_activities
      target: 子どもが楽しめる所はありますか？
      pronunciation: kodomo ga tanoshimeru tokoro wa arimasu ka
      english: What is there for children?
      responses:
        - target: 科学館が人気です。
          pronunciation: kagakukan ga ninki desu
          audioText: 科学館がにんきです。
          meaning: The science museum is popular.
        - target: お子様は何歳ですか？
          pronunciation: okosama wa nansai desu ka
          audioText: お子様はなんさいですか？
          meaning: How old is your child?
          answers:
            - target: '{child_age}です。'
              pronunciation: '{child_age} desu'
              english: Aged {child_age}.
              slots: {child_age: child_age}
            - target: まだ一歳になっていません。
              pronunciation: mada issai ni natte imasen
              audioText: まだいっさいになっていません。
              english: Under a year old.
    ask-rainy-day:
      intent: ask_rainy_day
      target: 雨の日はどこで楽しめますか？
      pronunciation: ame no hi wa doko de tanoshimemasu ka
      english: What can we do if it rains?
      responses:
        - target: 屋根のある商店街がおすすめです。
          pronunciation: yane no aru shōtengai ga osusume desu
          meaning: I recommend the covered shopping street.
        - target: 美術館はいかがですか？
          pronunciation: bijutsukan wa ikaga desu ka
          meaning: How about the art museum?
          answers:
            - target: いいですね。場所を教えてください。
              pronunciation: ii desu ne. basho o oshiete kudasai
              english: Good idea. Please tell me where it is.
            - target: ほかにもありますか？
              pronunciation: hoka ni mo arimasu ka
              english: Is there anything else?
    ask-free-sights:
      intent: ask_free_sights
      target: 無料で見られる所はありますか？
      pronunciation: muryō de mirareru tokoro wa arimasu ka
      english: What can I see for free?
      responses:
        - target: 神社の境内は、たいてい無料です。
          pronunciation: jinja no keidai wa, taitei muryō desu
          meaning: Shrine grounds are usually free.
        - target: 市役所の展望室が無料です。
          pronunciation: shiyakusho no tenbōshitsu ga muryō desu
          meaning: The viewing floor of the city hall is free.
    ask-accessible-sights:
      intent: ask_accessible_sights
      target: 車椅子で行ける観光地はどこですか？
      pronunciation: kurumaisu de ikeru kankōchi wa doko desu ka
      audioText: くるまいすで行ける観光地はどこですか？
      english: Which sights are wheelchair accessible?
      responses:
        - target: バリアフリーの地図をお渡しします。
          pronunciation: bariafurī no chizu o owatashi shimasu
          meaning: I’ll give you an accessibility map.
        - target: 施設に電話して確認しますね。
          pronunciation: shisetsu ni denwa shite kakunin shimasu ne
          meaning: I’ll ring the places to check.
  Tours and passes:
    ask-city-pass:
      intent: ask_city_pass
      target: お得な観光パスはありますか？
      pronunciation: otoku na kankō pasu wa arimasu ka
      english: Is there a city pass?
      responses:
        - target: バスと入場料のセットがございます。
          pronunciation: basu to nyūjōryō no setto ga gozaimasu
          meaning: There’s one for buses and admissions.
        - target: バスの一日券だけです。
          pronunciation: basu no ichinichiken dake desu
          audioText: バスのいちにち券だけです。
          meaning: Only a one-day bus pass.
    ask-walking-tour:
      intent: ask_walking_tour
      target: 英語の街歩きツアーはありますか？
      pronunciation: eigo no machiaruki tsuā wa arimasu ka
      audioText: 英語のまちあるきツアーはありますか？
      english: Is there a walking tour in English?
      responses:
        - target: 毎朝十時に出発します。
          pronunciation: maiasa jūji ni shuppatsu shimasu
          audioText: 毎朝じゅうじに出発します。
          meaning: It leaves at ten every morning.
        - target: ボランティアガイドは事前予約が必要です。
          pronunciation: borantia gaido wa jizen yoyaku ga hitsuyō desu
          meaning: Volunteer guides must be booked ahead.
    book-tour:
      intent: book_tour
      target: このツアーを{people}で予約したいです。
      pronunciation: kono tsuā o {people} de yoyaku shitai desu
      english: I’d like to book this tour for {people}.
      slots: {people: people}
      responses:
        - target: ご希望の日はいつですか？
          pronunciation: gokibō no hi wa itsu desu ka
          meaning: Which day would you like?
          answers:
            - target: '{day}です。'
              pronunciation: '{day} desu'
              english: '{day}.'
              slots: {day: day}
            - target: 空いている日を教えてください。
              pronunciation: aite iru hi o oshiete kudasai
              audioText: あいている日を教えてください。
              english: Please tell me which days are free.
        - target: あいにく満員です。
          pronunciation: ainiku man’in desu
          meaning: I’m afraid it’s full.
    ask-meeting-point:
      intent: ask_meeting_point
      target: ツアーの集合場所はどこですか？
      pronunciation: tsuā no shūgō basho wa doko desu ka
      english: Where does the tour start?
      responses:
        - target: この案内所の前です。
          pronunciation: kono annaijo no mae desu
          audioText: このあんないじょの前です。
          meaning: In front of this office.
        - target: 駅の東口に、十分前にお越しください。
          pronunciation: eki no higashiguchi ni, juppun mae ni okoshi kudasai
          audioText: 駅の東口に、じゅっぷん前にお越しください。
          meaning: Come to the station’s east exit ten minutes early.
    ask-tea-ceremony:
      target: 茶道の体験はできますか？
      pronunciation: sadō no taiken wa dekimasu ka
      audioText: さどうの体験はできますか？
      english: Can I try a tea ceremony?
      responses:
        - target: 庭園の茶室でできます。
          pronunciation: teien no chashitsu de dekimasu
          meaning: You can at the teahouse in the garden.
        - target: 前日までの予約が必要です。
          pronunciation: zenjitsu made no yoyaku ga hitsuyō desu
          meaning: You need to book by the day before.
  Practical help:
    ask-find-accommodation:
      intent: ask_find_accommodation
      target: 泊まる所を探してもらえますか？
      pronunciation: tomaru tokoro o sagashite moraemasu ka
      english: Can you help me find a room?
      responses:
        - target: ご予算は一泊どのくらいですか？
          pronunciation: goyosan wa ippaku dono kurai desu ka
          audioText: ご予算はいっぱくどのくらいですか？
          meaning: What’s your budget per night?
          answers:
            - target: '{yen}くらいです。'
              pronunciation: '{yen} kurai desu'
              english: About {yen}.
              slots: {yen: budget_yen}
            - target: できるだけ安い所がいいです。
              pronunciation: dekiru dake yasui tokoro ga ii desu
              english: As cheap as possible.
        - target: 予約はできませんが、一覧をお渡しします。
          pronunciation: yoyaku wa dekimasen ga, ichiran o owatashi shimasu
          meaning: We can’t book, but here’s a list.
    ask-local-restaurant:
      intent: ask_local_restaurant
      target: 地元の人がよく行くお店はどこですか？
      pronunciation: jimoto no hito ga yoku iku omise wa doko desu ka
      english: Where do locals go to eat?
      responses:
        - target: この横丁に、いいお店が並んでいます。
          pronunciation: kono yokochō ni, ii omise ga narande imasu
          meaning: This alley is lined with good places.
        - target: 何を召し上がりたいですか？
          pronunciation: nani o meshiagaritai desu ka
          audioText: なにを召し上がりたいですか？
          meaning: What would you like to eat?
          answers:
            - target: '{meal}がいいです。'
              pronunciation: '{meal} ga ii desu'
              english: '{meal}, ideally.'
              slots: {meal: meal}
            - target: この土地の名物がいいです。
              pronunciation: kono tochi no meibutsu ga ii desu
              english: The local speciality.
    ask-bike-hire:
      intent: ask_bike_hire
      target: 自転車はどこで借りられますか？
      pronunciation: jitensha wa doko de kariraremasu ka
      english: Where can I hire a bike?
      responses:
        - target: 駅の横にレンタサイクルがあります。
          pronunciation: eki no yoko ni rentasaikuru ga arimasu
          meaning: There’s bike hire beside the station.
        - target: アプリでシェアサイクルが使えます。
          pronunciation: apuri de shea saikuru ga tsukaemasu
          meaning: You can use share bikes through an app.
    ask-market-day:
      intent: ask_market_day
      target: 市が立つのは何曜日ですか？
      pronunciation: ichi ga tatsu no wa nan’yōbi desu ka
      audioText: いちが立つのはなんようびですか？
      english: Which day is the market?
      responses:
        - target: 日曜の朝です。
          pronunciation: nichiyō no asa desu
          meaning: On Sunday mornings.
        - target: 曜日ではなく、毎月決まった日です。
          pronunciation: yōbi de wa naku, maitsuki kimatta hi desu
          meaning: It’s on a fixed date each month, not a day of the week.
    ask-weather-forecast:
      intent: ask_weather_forecast
      target: 天気予報はどうですか？
      pronunciation: tenki yohō wa dō desu ka
      english: What’s the weather forecast?
      responses:
        - target: 晴れて、暑くなるそうです。
          pronunciation: harete, atsuku naru sō desu
          meaning: They say it will be sunny and hot.
        - target: 午後から雨の予報です。
          pronunciation: gogo kara ame no yohō desu
          meaning: Rain is forecast from the afternoon.
        - target: 台風が近づいています。
          pronunciation: taifū ga chikazuite imasu
          meaning: A typhoon is approaching.
    ask-area-safety:
      intent: ask_area_safety
      target: この辺りは夜も安全ですか？
      pronunciation: kono atari wa yoru mo anzen desu ka
      english: Is this area safe at night?
      responses:
        - target: 治安はいいですが、客引きには注意してください。
          pronunciation: chian wa ii desu ga, kyakuhiki ni wa chūi shite kudasai
          meaning: There’s little crime, but beware of touts.
        - target: 暗いので、タクシーをおすすめします。
          pronunciation: kurai node, takushī o osusume shimasu
          meaning: It’s dark, so I’d take a taxi.
