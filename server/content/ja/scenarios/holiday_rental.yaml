note: >-
  Hosts must record each guest and copy the passports of visitors from abroad. Take your shoes off at the door, and keep quiet at night, as
  walls are thin. Rubbish is sorted strictly and rules differ by town, so ask rather than leaving a bag in the street.
sections:
  Arriving:
    when-arriving:
      speakerRole: staff
      target: 何時頃のご到着ですか？
      pronunciation: nanjigoro no gotōchaku desu ka
      audioText: なんじごろのご到着ですか？
      english: About what time will you arrive?
      responses:
        - target: '{time}頃です。'
          pronunciation: '{time} goro desu'
          audioText: '{time}ごろです。'
          meaning: At about {time}.
          slots: {time: time}
        - target: 駅に着いたら連絡します。
          pronunciation: eki ni tsuitara renraku shimasu
          meaning: I’ll get in touch when I reach the station.
    guest-register:
      speakerRole: staff
      target: 宿泊者名簿に、全員分ご記入ください。
      pronunciation: shukuhakusha meibo ni, zen’inbun gokinyū kudasai
      english: Please enter everyone in the guest register.
      responses:
        - target: ローマ字でいいですか？
          pronunciation: rōmaji de ii desu ka
          meaning: Are Roman letters all right?
        - target: パスポートも必要ですか？
          pronunciation: pasupōto mo hitsuyō desu ka
          meaning: Do you need our passports too?
    shoes-off:
      speakerRole: staff
      target: 靴は玄関で脱いでください。
      pronunciation: kutsu wa genkan de nuide kudasai
      english: Please take your shoes off at the entrance.
      responses:
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
        - target: スリッパはありますか？
          pronunciation: surippa wa arimasu ka
          meaning: Are there slippers?
    state-arrival-time:
      intent: state_arrival_time
      target: '{time}頃に着きます。'
      pronunciation: '{time} goro ni tsukimasu'
      audioText: '{time}ごろに着きます。'
      english: We’ll arrive at about {time}.
      slots: {time: time}
      responses:
        - target: お待ちしています。
          pronunciation: omachi shite imasu
          meaning: We’ll be expecting you.
        - target: その時間は不在なので、キーボックスを使ってください。
          pronunciation: sono jikan wa fuzai na node, kī bokkusu o tsukatte kudasai
          meaning: I’ll be out then, so please use the key box.
    ask-collect-keys:
      intent: ask_collect_keys
      target: 鍵はどこで受け取れますか？
      pronunciation: kagi wa doko de uketoremasu ka
      english: Where do I collect the keys?
      responses:
        - target: 玄関の横のキーボックスです。
          pronunciation: genkan no yoko no kī bokkusu desu
          meaning: From the key box beside the door.
        - target: 現地で直接お渡しします。
          pronunciation: genchi de chokusetsu owatashi shimasu
          meaning: I’ll hand them to you there.
    ask-door-code:
      intent: ask_door_code
      target: ドアの暗証番号は何番ですか？
      pronunciation: doa no anshō bangō wa nanban desu ka
      audioText: ドアの暗証番号はなんばんですか？
      english: What’s the door code?
      responses:
        - target: メッセージでお送りします。
          pronunciation: messēji de o-okuri shimasu
          meaning: I’ll send it in a message.
        - target: 番号は要りません。鍵で開けてください。
          pronunciation: bangō wa irimasen. kagi de akete kudasai
          audioText: 番号は要りません。鍵であけてください。
          meaning: There’s no code. Use the key.
    ask-rental-steps:
      intent: ask_rental_steps
      target: 部屋まで階段はありますか？
      pronunciation: heya made kaidan wa arimasu ka
      english: Are there any steps up to the flat?
      responses:
        - target: 二階で、階段しかありません。
          pronunciation: nikai de, kaidan shika arimasen
          audioText: にかいで、階段しかありません。
          meaning: It’s one floor up, with stairs only.
        - target: エレベーターがありますが、玄関に段差があります。
          pronunciation: erebētā ga arimasu ga, genkan ni dansa ga arimasu
          meaning: There’s a lift, but a step at the door.
  Staying:
    quiet-at-night:
      speakerRole: staff
      target: 夜十時以降はお静かにお願いします。
      pronunciation: yoru jūji ikō wa oshizuka ni onegai shimasu
      audioText: 夜じゅうじ以降はお静かにお願いします。
      english: Please keep quiet after ten at night.
      responses:
        - target: はい、気をつけます。
          pronunciation: hai, ki o tsukemasu
          meaning: Yes, we’ll be careful.
        - target: 夜にシャワーを使ってもいいですか？
          pronunciation: yoru ni shawā o tsukatte mo ii desu ka
          meaning: May we shower at night?
    ask-appliance-use:
      intent: ask_appliance_use
      target: '{appliance}の使い方を教えてください。'
      pronunciation: '{appliance} no tsukaikata o oshiete kudasai'
      audioText: '{appliance}の使いかたを教えてください。'
      english: Please show me how the {appliance} works.
      slots: {appliance: appliance}
      responses:
        - target: 実際にやってみますね。
          pronunciation: jissai ni yatte mimasu ne
          meaning: I’ll show you.
        - target: 英語の説明を送ります。
          pronunciation: eigo no setsumei o okurimasu
          meaning: I’ll send instructions in English.
    ask-water-heater:
      target: お湯はどうやって出しますか？
      pronunciation: oyu wa dō yatte dashimasu ka
      english: How do I get hot water?
      responses:
        - target: 壁のパネルの「運転」を押してください。
          pronunciation: kabe no paneru no unten o oshite kudasai
          meaning: Press the “on” button on the wall panel.
        - target: 蛇口を赤いほうに回すだけです。
          pronunciation: jaguchi o akai hō ni mawasu dake desu
          meaning: Just turn the tap to red.
    ask-rubbish-disposal:
      intent: ask_rubbish_disposal
      target: ごみはどこに出せばいいですか？
      pronunciation: gomi wa doko ni daseba ii desu ka
      english: Where does the rubbish go?
      responses:
        - target: 分別して、部屋に置いておいてください。
          pronunciation: bunbetsu shite, heya ni oite oite kudasai
          audioText: ぶんべつして、部屋に置いておいてください。
          meaning: Sort it and leave it in the flat.
        - target: 建物の裏の専用ボックスです。
          pronunciation: tatemono no ura no sen’yō bokkusu desu
          meaning: In the special bin behind the building.
    ask-use-kitchen:
      intent: ask_use_kitchen
      target: キッチンを使ってもいいですか？
      pronunciation: kitchin o tsukatte mo ii desu ka
      english: Can I use the kitchen?
      responses:
        - target: どうぞ。使ったら洗ってください。
          pronunciation: dōzo. tsukattara aratte kudasai
          meaning: Go ahead. Please wash up afterwards.
        - target: 電子レンジとポットだけ使えます。
          pronunciation: denshi renji to potto dake tsukaemasu
          meaning: You can use only the microwave and kettle.
    ask-launderette:
      intent: ask_launderette
      target: 洗濯はどこでできますか？
      pronunciation: sentaku wa doko de dekimasu ka
      english: Where can I wash my clothes?
      responses:
        - target: ベランダに洗濯機があります。
          pronunciation: beranda ni sentakuki ga arimasu
          meaning: There’s a washing machine on the balcony.
        - target: 近くにコインランドリーがあります。
          pronunciation: chikaku ni koin randorī ga arimasu
          meaning: There’s a launderette nearby.
    ask-leave-keys:
      intent: ask_leave_keys
      target: 出る時、鍵はどこに置けばいいですか？
      pronunciation: deru toki, kagi wa doko ni okeba ii desu ka
      english: Where do I leave the keys when I go?
      responses:
        - target: キーボックスに戻してください。
          pronunciation: kī bokkusu ni modoshite kudasai
          meaning: Put them back in the key box.
        - target: 郵便受けに入れてください。
          pronunciation: yūbin’uke ni irete kudasai
          meaning: Put them in the letterbox.
    ask-deposit-return:
      intent: ask_deposit_return
      target: 保証金はいつ返してもらえますか？
      pronunciation: hoshōkin wa itsu kaeshite moraemasu ka
      english: When do I get the deposit back?
      responses:
        - target: チェックアウトのときにお返しします。
          pronunciation: chekkuauto no toki ni okaeshi shimasu
          meaning: When you check out.
        - target: 後日、カードに返金します。
          pronunciation: gojitsu, kādo ni henkin shimasu
          meaning: It will be refunded to your card at a later date.
  Problems:
    report-power-cut:
      intent: report_power_cut
      target: 電気がまったく使えません。
      pronunciation: denki ga mattaku tsukaemasen
      english: There’s no electricity.
      responses:
        - target: 玄関のブレーカーを上げてください。
          pronunciation: genkan no burēkā o agete kudasai
          meaning: Flip up the breaker by the front door.
        - target: この地域が停電しています。
          pronunciation: kono chiiki ga teiden shite imasu
          meaning: There’s a power cut in this area.
    report-water-leak:
      intent: report_water_leak
      target: 水漏れしています。
      pronunciation: mizumore shite imasu
      english: There’s a water leak.
      responses:
        - target: どこから漏れていますか？
          pronunciation: doko kara morete imasu ka
          meaning: Where is it leaking from?
          answers:
            - target: 天井からです。
              pronunciation: tenjō kara desu
              english: The ceiling.
            - target: 台所からです。
              pronunciation: daidokoro kara desu
              english: The kitchen.
            - target: 浴室からです。
              pronunciation: yokushitsu kara desu
              english: The bathroom.
        - target: すぐ業者を呼びます。
          pronunciation: sugu gyōsha o yobimasu
          meaning: I’ll call a plumber now.
    report-blocked-toilet:
      intent: report_blocked_toilet
      target: トイレが詰まりました。
      pronunciation: toire ga tsumarimashita
      english: The toilet is blocked.
      responses:
        - target: 流さずにお待ちください。すぐ行きます。
          pronunciation: nagasazu ni omachi kudasai. sugu ikimasu
          meaning: Don’t flush it. I’m on my way.
        - target: 修理の人を手配します。
          pronunciation: shūri no hito o tehai shimasu
          meaning: I’ll arrange for someone to fix it.
    report-gas-smell:
      intent: report_gas_smell
      target: ガスのにおいがします。
      pronunciation: gasu no nioi ga shimasu
      english: I can smell gas.
      responses:
        - target: 火やスイッチは使わず、窓を開けて外に出てください。
          pronunciation: hi ya suitchi wa tsukawazu, mado o akete soto ni dete kudasai
          meaning: Use no flames or switches. Open the windows and go outside.
        - target: すぐガス会社に連絡します。
          pronunciation: sugu gasu gaisha ni renraku shimasu
          audioText: すぐガスがいしゃに連絡します。
          meaning: I’m calling the gas company now.
    report-locked-out:
      intent: report_locked_out
      target: 鍵を中に置いたまま出てしまって、入れません。
      pronunciation: kagi o naka ni oita mama dete shimatte, hairemasen
      audioText: 鍵を中に置いたまま出てしまって、ハイレません。
      english: I’ve left the key inside and locked myself out.
      responses:
        - target: 合鍵を持って行きます。
          pronunciation: aikagi o motte ikimasu
          meaning: I’ll bring a spare key.
        - target: 予備の鍵の場所を送ります。
          pronunciation: yobi no kagi no basho o okurimasu
          meaning: I’ll message you where the spare key is.
  Hostels and campsites:
    ask-dorm-bed:
      intent: ask_dorm_bed
      target: ドミトリーのベッドは空いていますか？
      pronunciation: domitorī no beddo wa aite imasu ka
      audioText: ドミトリーのベッドはあいていますか？
      english: Do you have a bed in a dorm?
      responses:
        - target: はい、何泊ですか？
          pronunciation: hai, nanpaku desu ka
          audioText: はい、なんぱくですか？
          meaning: Yes. For how many nights?
          answers:
            - target: '{nights}です。'
              pronunciation: '{nights} desu'
              english: '{nights}.'
              slots: {nights: nights=1}
            - target: まだ決めていません。
              pronunciation: mada kimete imasen
              english: I haven’t decided yet.
        - target: 今夜は個室だけです。
          pronunciation: kon’ya wa koshitsu dake desu
          meaning: Only private rooms tonight.
    ask-female-dorm:
      intent: ask_female_dorm
      target: 女性専用のドミトリーはありますか？
      pronunciation: josei sen’yō no domitorī wa arimasu ka
      english: Is there a women-only dorm?
      responses:
        - target: はい、三階が女性専用です。
          pronunciation: hai, sangai ga josei sen’yō desu
          audioText: はい、さんがいが女性専用です。
          meaning: Yes, level three is women only.
        - target: 男女共用のみです。
          pronunciation: danjo kyōyō nomi desu
          meaning: Only mixed ones.
    ask-camping-pitch:
      intent: ask_camping_pitch
      target: テントを張れる区画は空いていますか？
      pronunciation: tento o hareru kukaku wa aite imasu ka
      audioText: テントを張れる区画はあいていますか？
      english: Do you have a pitch for a tent?
      responses:
        - target: はい、一泊二千円です。
          pronunciation: hai, ippaku nisen en desu
          audioText: はい、いっぱくにせんえんです。
          meaning: Yes, it’s two thousand yen a night.
        - target: 事前の予約が必要です。
          pronunciation: jizen no yoyaku ga hitsuyō desu
          meaning: You need to book in advance.
    ask-campervan-pitch:
      intent: ask_campervan_pitch
      target: キャンピングカー用の電源付きサイトはありますか？
      pronunciation: kyanpingukāyō no dengentsuki saito wa arimasu ka
      english: Do you have a campervan pitch with electricity?
      responses:
        - target: はい、電源込みで五千円です。
          pronunciation: hai, dengenkomi de gosen en desu
          audioText: はい、でんげんこみでごせんえんです。
          meaning: Yes, it’s five thousand yen with electricity.
        - target: 電源なしの区画だけ空いています。
          pronunciation: dengen nashi no kukaku dake aite imasu
          audioText: 電源なしの区画だけあいています。
          meaning: Only pitches without electricity are free.
    ask-showers:
      intent: ask_showers
      target: シャワーはどこですか？
      pronunciation: shawā wa doko desu ka
      english: Where are the showers?
      responses:
        - target: トイレの隣です。
          pronunciation: toire no tonari desu
          meaning: Next to the toilets.
        - target: ありませんが、近くに温泉があります。
          pronunciation: arimasen ga, chikaku ni onsen ga arimasu
          meaning: There are none, but there’s a hot spring nearby.
    ask-barbecue-allowed:
      intent: ask_barbecue_allowed
      target: ここでバーベキューをしてもいいですか？
      pronunciation: koko de bābekyū o shite mo ii desu ka
      english: Can we have a barbecue here?
      responses:
        - target: コンロを使えば大丈夫です。
          pronunciation: konro o tsukaeba daijōbu desu
          meaning: Yes, if you use a grill.
        - target: ここでは火を使えません。
          pronunciation: koko de wa hi o tsukaemasen
          meaning: No fires are allowed here.
    ask-camper-service:
      intent: ask_camper_service
      target: キャンピングカーのトイレの処理と給水は、どこでできますか？
      pronunciation: kyanpingukā no toire no shori to kyūsui wa, doko de dekimasu ka
      english: Where can I empty the camper’s toilet and fill up with water?
      responses:
        - target: 管理棟の裏でできます。
          pronunciation: kanritō no ura de dekimasu
          meaning: Behind the site office.
        - target: ここでは給水しかできません。
          pronunciation: koko de wa kyūsui shika dekimasen
          meaning: You can only fill up with water here.
    ask-overnight-parking:
      intent: ask_overnight_parking
      target: ここでキャンピングカーで車中泊できますか？
      pronunciation: koko de kyanpingukā de shachūhaku dekimasu ka
      audioText: ここでキャンピングカーでしゃちゅうはくできますか？
      english: Can we stay here overnight in the camper?
      responses:
        - target: はい、受付をお願いします。
          pronunciation: hai, uketsuke o onegai shimasu
          meaning: Yes, please register first.
        - target: ここでは泊まれません。
          pronunciation: koko de wa tomaremasen
          meaning: You can’t stay overnight here.
