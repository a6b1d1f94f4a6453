note: >-
  Hotels must copy the passports of guests who live abroad, so have them ready. Check-in times are kept strictly, but the desk will hold
  your bags. In a traditional inn, leave your shoes at the entrance, take slippers off on tatami and be punctual for dinner; there is no
  tipping.
sections:
  Booking:
    vacancy:
      target: 今夜、空いている部屋はありますか？
      pronunciation: kon’ya, aite iru heya wa arimasu ka
      audioText: 今夜、あいている部屋はありますか？
      english: Do you have a room for tonight?
      responses:
        - target: ツインが一室ございます。
          pronunciation: tsuin ga isshitsu gozaimasu
          meaning: We have one twin room.
        - target: あいにく満室でございます。
          pronunciation: ainiku manshitsu de gozaimasu
          meaning: I’m afraid we’re full.
    ask-room-for-nights:
      intent: ask_room_for_nights
      target: '{people}で{nights}できる部屋はありますか？'
      pronunciation: '{people} de {nights} dekiru heya wa arimasu ka'
      english: Do you have a room for {people} for {nights}?
      slots: {people: people, nights: nights}
      responses:
        - target: はい、ご用意できます。
          pronunciation: hai, goyōi dekimasu
          meaning: Yes, we can do that.
        - target: いつからのご宿泊ですか？
          pronunciation: itsu kara no goshukuhaku desu ka
          meaning: From which night?
          answers:
            - target: '{day}からです。'
              pronunciation: '{day} kara desu'
              english: Starting {day}.
              slots: {day: day=today}
            - target: 日付を書きます。
              pronunciation: hizuke o kakimasu
              english: I’ll write down the date.
        - target: あいにく満室でございます。
          pronunciation: ainiku manshitsu de gozaimasu
          meaning: I’m afraid we’re full.
    ask-room-price:
      intent: ask_room_price
      target: 一泊いくらですか？
      pronunciation: ippaku ikura desu ka
      audioText: いっぱくいくらですか？
      english: How much is it per night?
      responses:
        - target: 一部屋一万二千円です。
          pronunciation: hitoheya ichimannisen en desu
          audioText: ヒトヘヤいちまんにせんえんです。
          meaning: It’s 12,000 yen a room.
        - target: お食事付きで、お一人様二万円です。
          pronunciation: oshokujitsuki de, ohitori-sama niman en desu
          audioText: お食事付きで、おひとり様にまんえんです。
          meaning: It’s 20,000 yen a person, with meals.
    ask-twin-beds:
      intent: ask_twin_beds
      target: ベッドが二つの部屋をお願いします。
      pronunciation: beddo ga futatsu no heya o onegai shimasu
      english: We’d like two separate beds.
      responses:
        - target: ツインのお部屋をご用意します。
          pronunciation: tsuin no oheya o goyōi shimasu
          meaning: We’ll give you a twin room.
        - target: 和室にお布団を二組なら、ご用意できます。
          pronunciation: washitsu ni ofuton o futakumi nara, goyōi dekimasu
          audioText: 和室にお布団をふたくみなら、ご用意できます。
          meaning: We can only offer two futons in a tatami room.
    ask-double-bed:
      intent: ask_double_bed
      target: ダブルベッドの部屋をお願いします。
      pronunciation: daburu beddo no heya o onegai shimasu
      english: We’d like a double bed.
      responses:
        - target: はい、ダブルでご用意します。
          pronunciation: hai, daburu de goyōi shimasu
          meaning: Yes, we’ll give you a double.
        - target: 少し狭いセミダブルのみです。
          pronunciation: sukoshi semai semi daburu nomi desu
          meaning: We only have a narrower small double.
    ask-cot:
      intent: ask_cot
      target: ベビーベッドを用意してもらえますか？
      pronunciation: bebībeddo o yōi shite moraemasu ka
      english: Could we have a cot for the baby?
      responses:
        - target: お部屋に入れておきます。
          pronunciation: oheya ni irete okimasu
          meaning: We’ll put one in your room.
        - target: ベビーベッドはございませんが、お布団ならあります。
          pronunciation: bebībeddo wa gozaimasen ga, ofuton nara arimasu
          meaning: We have no cots, but there are futons.
    ask-accessible-room:
      intent: ask_accessible_room
      target: 車椅子のまま入れるシャワーがある、バリアフリーの部屋が必要です。
      pronunciation: kurumaisu no mama haireru shawā ga aru, bariafurī no heya ga hitsuyō desu
      audioText: くるまいすのままハイレるシャワーがある、バリアフリーの部屋が必要です。
      english: I need a wheelchair-accessible room with a roll-in shower.
      responses:
        - target: ユニバーサルルームがございます。
          pronunciation: yunibāsaru rūmu ga gozaimasu
          meaning: We have an accessible room.
        - target: 申し訳ございません、どの浴室にも段差がございます。
          pronunciation: mōshiwake gozaimasen, dono yokushitsu ni mo dansa ga gozaimasu
          meaning: I’m sorry, every bathroom has a step.
    ask-hotel-lift:
      intent: ask_hotel_lift
      target: エレベーターはありますか？
      pronunciation: erebētā wa arimasu ka
      english: Is there a lift?
      responses:
        - target: フロントの奥にございます。
          pronunciation: furonto no oku ni gozaimasu
          meaning: It’s beyond the front desk.
        - target: 階段のみですが、お荷物はお運びします。
          pronunciation: kaidan nomi desu ga, onimotsu wa ohakobi shimasu
          meaning: Only stairs, but we’ll carry your bags.
    ask-breakfast-included:
      intent: ask_breakfast_included
      target: 朝食は付いていますか？
      pronunciation: chōshoku wa tsuite imasu ka
      english: Is breakfast included?
      responses:
        - target: はい、朝食付きでございます。
          pronunciation: hai, chōshokutsuki de gozaimasu
          meaning: Yes, it’s included.
        - target: 別料金です。お付けしますか？
          pronunciation: betsuryōkin desu. otsuke shimasu ka
          meaning: It costs extra. Shall I add it?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
    ask-hotel-parking:
      intent: ask_hotel_parking
      target: 駐車場はありますか？
      pronunciation: chūshajō wa arimasu ka
      english: Do you have parking?
      responses:
        - target: はい、一泊千五百円です。
          pronunciation: hai, ippaku sengohyaku en desu
          audioText: はい、いっぱくせんごひゃくえんです。
          meaning: Yes, it’s 1,500 yen a night.
        - target: 近くのコインパーキングをご利用ください。
          pronunciation: chikaku no koin pākingu o goriyō kudasai
          meaning: Please use the paid car park nearby.
    ask-walk-in-shower:
      intent: ask_walk_in_shower
      target: 浴槽をまたがずにシャワーを使える部屋はありますか？
      pronunciation: yokusō o matagazu ni shawā o tsukaeru heya wa arimasu ka
      english: Do you have a room with a walk-in shower, not one over the bath?
      responses:
        - target: はい、シャワーブース付きのお部屋がございます。
          pronunciation: hai, shawā būsu tsuki no oheya ga gozaimasu
          meaning: Yes, we have a room with a shower cubicle.
        - target: あいにく、どのお部屋もシャワーは浴槽の中です。
          pronunciation: ainiku, dono oheya mo shawā wa yokusō no naka desu
          meaning: I’m afraid the shower is over the bath in every room.
  Changing a booking:
    change-booking:
      intent: change_booking
      target: 予約を変更できますか？
      pronunciation: yoyaku o henkō dekimasu ka
      english: Can I change my booking?
      responses:
        - target: 確認しますので、少々お待ちください。
          pronunciation: kakunin shimasu node, shōshō omachi kudasai
          meaning: One moment, I’ll check.
        - target: 予約サイトから変更してください。
          pronunciation: yoyaku saito kara henkō shite kudasai
          meaning: Please change it on the booking site.
    cancel-booking:
      intent: cancel_booking
      target: 予約をキャンセルしたいのですが。
      pronunciation: yoyaku o kyanseru shitai no desu ga
      english: I’d like to cancel my booking.
      responses:
        - target: かしこまりました。
          pronunciation: kashikomarimashita
          meaning: Certainly.
        - target: キャンセル料がかかります。
          pronunciation: kyanseruryō ga kakarimasu
          meaning: There’s a cancellation fee.
    ask-adjacent-rooms:
      intent: ask_adjacent_rooms
      target: 隣同士の部屋にできますか？
      pronunciation: tonari dōshi no heya ni dekimasu ka
      english: Could we have rooms next to each other?
      responses:
        - target: かしこまりました。
          pronunciation: kashikomarimashita
          meaning: Certainly.
        - target: 同じ階ならご用意できます。
          pronunciation: onaji kai nara goyōi dekimasu
          meaning: We can put you on the same floor.
    ask-ground-floor-room:
      intent: ask_ground_floor_room
      target: 一階の部屋にできますか？
      pronunciation: ikkai no heya ni dekimasu ka
      audioText: いっかいの部屋にできますか？
      english: Could I have a room on the ground floor?
      responses:
        - target: かしこまりました。
          pronunciation: kashikomarimashita
          meaning: Certainly.
        - target: 一階には客室がありません。
          pronunciation: ikkai ni wa kyakushitsu ga arimasen
          audioText: いっかいには客室がありません。
          meaning: There are no guest rooms on the ground floor.
  Checking in:
    check-in:
      target: チェックインをお願いします。
      pronunciation: chekkuin o onegai shimasu
      english: I’d like to check in.
      responses:
        - target: ご予約のお名前をお願いします。
          pronunciation: goyoyaku no onamae o onegai shimasu
          meaning: What name is the booking under?
          answers:
            - target: '{name}です。'
              pronunciation: '{name} desu'
              english: It’s {name}.
              slots: {name: name}
            - target: これが予約の確認メールです。
              pronunciation: kore ga yoyaku no kakunin mēru desu
              english: This is my confirmation email.
        - target: お部屋は三時からでございます。
          pronunciation: oheya wa sanji kara de gozaimasu
          meaning: Rooms are ready from three.
    passport:
      speakerRole: staff
      target: パスポートのコピーを取らせていただけますか？
      pronunciation: pasupōto no kopī o torasete itadakemasu ka
      english: May I take a copy of your passport?
      responses:
        - target: はい、これです。
          pronunciation: hai, kore desu
          meaning: Yes, here it is.
        - target: 全員分必要ですか？
          pronunciation: zen’inbun hitsuyō desu ka
          meaning: Do you need everyone’s?
    form:
      speakerRole: staff
      target: こちらにご記入をお願いいたします。
      pronunciation: kochira ni gokinyū o onegai itashimasu
      english: Please fill this in.
      responses:
        - target: ローマ字でいいですか？
          pronunciation: rōmaji de ii desu ka
          meaning: Are Roman letters all right?
        - target: 住所は海外のものでいいですか？
          pronunciation: jūsho wa kaigai no mono de ii desu ka
          meaning: Is an overseas address all right?
    tax:
      speakerRole: staff
      target: 宿泊税を別途頂戴いたします。
      pronunciation: shukuhakuzei o betto chōdai itashimasu
      english: There is a separate accommodation tax.
      responses:
        - target: いくらですか？
          pronunciation: ikura desu ka
          meaning: How much is it?
        - target: 今払います。
          pronunciation: ima haraimasu
          meaning: I’ll pay it now.
    bags-early:
      target: チェックインまで荷物を預かってもらえますか？
      pronunciation: chekkuin made nimotsu o azukatte moraemasu ka
      english: Could you keep my bags until check-in?
      responses:
        - target: こちらの札をお持ちください。
          pronunciation: kochira no fuda o omochi kudasai
          audioText: こちらのふだをお持ちください。
          meaning: Please keep this tag.
        - target: 貴重品は入っていませんか？
          pronunciation: kichōhin wa haitte imasen ka
          meaning: Are there any valuables in them?
          answers:
            - target: 貴重品は入っていません。
              pronunciation: kichōhin wa haitte imasen
              english: There are no valuables.
            - target: 入っているので、今出します。
              pronunciation: haitte iru node, ima dashimasu
              english: There are, so I’ll take them out.
    prepaid:
      target: 宿泊代は支払い済みですか？
      pronunciation: shukuhakudai wa shiharaizumi desu ka
      english: Is the room already paid for?
      responses:
        - target: 事前に頂戴しております。
          pronunciation: jizen ni chōdai shite orimasu
          meaning: It was paid in advance.
        - target: 現地でのお支払いです。
          pronunciation: genchi de no oshiharai desu
          meaning: It’s payable here.
    quiet-room:
      target: 静かな部屋にしてもらえますか？
      pronunciation: shizuka na heya ni shite moraemasu ka
      english: Could I have a quiet room?
      responses:
        - target: 上の階をご用意します。
          pronunciation: ue no kai o goyōi shimasu
          meaning: I’ll give you a higher floor.
        - target: 本日は通り側のみです。
          pronunciation: honjitsu wa tōrigawa nomi desu
          meaning: Only street-side rooms are left today.
    curfew:
      answerInput: time
      target: 門限はありますか？
      pronunciation: mongen wa arimasu ka
      english: Is there a curfew?
      responses:
        - target: 十一時に玄関を閉めます。
          pronunciation: jūichiji ni genkan o shimemasu
          meaning: We lock the front door at eleven.
        - target: カードキーでいつでも入れます。
          pronunciation: kādo kī de itsu de mo hairemasu
          audioText: カードキーでいつでもハイレます。
          meaning: Your key card lets you in at any time.
    check-in-hotel:
      intent: check_in_hotel
      target: '{name}の名前で予約しています。'
      pronunciation: '{name} no namae de yoyaku shite imasu'
      english: I have a booking in the name of {name}.
      slots: {name: name}
      responses:
        - target: お待ちしておりました。パスポートをお願いします。
          pronunciation: omachi shite orimashita. pasupōto o onegai shimasu
          meaning: We’ve been expecting you. Your passport, please.
        - target: 見当たりません。予約番号はございますか？
          pronunciation: miatarimasen. yoyaku bangō wa gozaimasu ka
          meaning: I can’t find it. Do you have a booking number?
          answers:
            - target: これが予約の確認メールです。
              pronunciation: kore ga yoyaku no kakunin mēru desu
              english: This is my confirmation email.
            - target: 今、探します。
              pronunciation: ima, sagashimasu
              english: I’ll look for it now.
    ask-room-ready:
      intent: ask_room_ready
      target: もう部屋に入れますか？
      pronunciation: mō heya ni hairemasu ka
      audioText: もう部屋にハイレますか？
      english: Is the room ready yet?
      responses:
        - target: はい、ご用意できております。
          pronunciation: hai, goyōi dekite orimasu
          meaning: Yes, it’s ready.
        - target: 三時からご案内できます。
          pronunciation: sanji kara goannai dekimasu
          audioText: さんじからご案内できます。
          meaning: It will be ready from three.
    state-already-paid:
      intent: state_already_paid
      target: 支払いはもう済んでいます。
      pronunciation: shiharai wa mō sunde imasu
      english: I’ve already paid.
      responses:
        - target: 失礼しました。確認できました。
          pronunciation: shitsurei shimashita. kakunin dekimashita
          meaning: My apologies. I can see it now.
        - target: 宿泊税だけ別にいただきます。
          pronunciation: shukuhakuzei dake betsu ni itadakimasu
          meaning: Only the accommodation tax is paid separately.
  Meals:
    ask-breakfast-time:
      intent: ask_breakfast_time
      target: 朝食は何時ですか？
      pronunciation: chōshoku wa nanji desu ka
      audioText: 朝食はなんじですか？
      english: What time is breakfast?
      responses:
        - target: 七時から九時半までです。
          pronunciation: shichiji kara kujihan made desu
          audioText: しちじからくじ半までです。
          meaning: From seven until half past nine.
        - target: 七時と八時、どちらになさいますか？
          pronunciation: shichiji to hachiji, dochira ni nasaimasu ka
          audioText: しちじとハチジ、どちらになさいますか？
          meaning: Would you like seven or eight?
          answers:
            - target: 七時でお願いします。
              pronunciation: shichiji de onegai shimasu
              audioText: しちじでお願いします。
              english: Seven, please.
            - target: 八時でお願いします。
              pronunciation: hachiji de onegai shimasu
              audioText: ハチジでお願いします。
              english: Eight, please.
    breakfast:
      target: 朝食の会場はどこですか？
      pronunciation: chōshoku no kaijō wa doko desu ka
      english: Where is breakfast served?
      responses:
        - target: 二階で、七時からです。
          pronunciation: nikai de, shichiji kara desu
          audioText: 二階で、しちじからです。
          meaning: On level two, from seven.
        - target: 朝食なしのプランでございます。
          pronunciation: chōshoku nashi no puran de gozaimasu
          meaning: Your rate doesn’t include breakfast.
    breakfast-style:
      speakerRole: staff
      target: ご朝食は和食と洋食からお選びいただけます。
      pronunciation: gochōshoku wa washoku to yōshoku kara oerabi itadakemasu
      english: You can choose a Japanese or Western breakfast.
      responses:
        - target: 和食にします。
          pronunciation: washoku ni shimasu
          meaning: I’ll have Japanese.
        - target: 洋食でお願いします。
          pronunciation: yōshoku de onegai shimasu
          meaning: Western, please.
    dinner-time:
      speakerRole: staff
      target: ご夕食は何時になさいますか？
      pronunciation: goyūshoku wa nanji ni nasaimasu ka
      audioText: ご夕食はなんじになさいますか？
      english: What time would you like dinner?
      responses:
        - target: '{time}でお願いします。'
          pronunciation: '{time} de onegai shimasu'
          meaning: '{time}, please.'
          slots: {time: time=18:30}
        - target: 一番遅い時間がいいです。
          pronunciation: ichiban osoi jikan ga ii desu
          meaning: The latest sitting, please.
    yukata-wear:
      target: 浴衣で食事に行ってもいいですか？
      pronunciation: yukata de shokuji ni itte mo ii desu ka
      audioText: 浴衣で食事にいってもいいですか？
      english: May I wear the robe to meals?
      responses:
        - target: 館内はどこでも大丈夫です。
          pronunciation: kannai wa doko de mo daijōbu desu
          meaning: It’s fine anywhere in the building.
        - target: お部屋の中だけでお願いします。
          pronunciation: oheya no naka dake de onegai shimasu
          meaning: Only in your room, please.
    book-restaurant:
      target: レストランに予約の電話をしてもらえますか？
      pronunciation: resutoran ni yoyaku no denwa o shite moraemasu ka
      english: Could you ring a restaurant to book for me?
      responses:
        - target: お店とお時間を教えてください。
          pronunciation: omise to ojikan o oshiete kudasai
          meaning: Tell me the place and time.
        - target: そのお店はネット予約のみです。
          pronunciation: sono omise wa netto yoyaku nomi desu
          meaning: That one only takes bookings online.
  Your room:
    wifi:
      target: 部屋でワイファイは使えますか？
      pronunciation: heya de waifai wa tsukaemasu ka
      english: Is there Wi-Fi in the room?
      responses:
        - target: パスワードはテレビに表示されます。
          pronunciation: pasuwādo wa terebi ni hyōji saremasu
          meaning: The password is shown on the television.
        - target: ロビーのみとなります。
          pronunciation: robī nomi to narimasu
          meaning: Only in the lobby.
    yukata-size:
      target: もっと大きい浴衣はありますか？
      pronunciation: motto ōkii yukata wa arimasu ka
      english: Do you have a larger cotton robe?
      responses:
        - target: 特大をお持ちします。
          pronunciation: tokudai o omochi shimasu
          meaning: I’ll bring an extra large.
        - target: そちらが一番大きいサイズです。
          pronunciation: sochira ga ichiban ōkii saizu desu
          meaning: That’s the largest size.
    futon:
      target: 布団は自分で敷きますか？
      pronunciation: futon wa jibun de shikimasu ka
      english: Do I lay out the futon myself?
      responses:
        - target: お食事の間に係が敷きます。
          pronunciation: oshokuji no aida ni kakari ga shikimasu
          audioText: お食事のあいだに係が敷きます。
          meaning: Staff lay it out during dinner.
        - target: はい、押し入れにございます。
          pronunciation: hai, oshiire ni gozaimasu
          meaning: Yes, it’s in the cupboard.
    pillow:
      target: 枕をもう一つ貸してください。
      pronunciation: makura o mō hitotsu kashite kudasai
      english: Please lend me another pillow.
      responses:
        - target: お部屋へお届けします。
          pronunciation: oheya e otodoke shimasu
          meaning: We’ll bring one to your room.
        - target: 硬めと柔らかめがございます。
          pronunciation: katame to yawarakame ga gozaimasu
          meaning: We have firm and soft ones.
    toothbrush:
      target: 歯ブラシはもらえますか？
      pronunciation: haburashi wa moraemasu ka
      english: Can I get a toothbrush?
      responses:
        - target: ロビーの棚からお取りください。
          pronunciation: robī no tana kara otori kudasai
          meaning: Take one from the shelf in the lobby.
        - target: 洗面台にご用意しております。
          pronunciation: senmendai ni goyōi shite orimasu
          meaning: There’s one by your basin.
    adapter:
      intent: ask_borrow_item
      target: '{loan_item}を借りられますか？'
      pronunciation: '{loan_item} o kariraremasu ka'
      english: Can I borrow {loan_item}?
      slots: {loan_item: loan_item=plug_adapter}
      responses:
        - target: はい、すぐご用意します。
          pronunciation: hai, sugu goyōi shimasu
          meaning: Yes, I’ll get one now.
        - target: すべて貸し出し中です。
          pronunciation: subete kashidashichū desu
          meaning: They’re all out on loan.
    no-cleaning:
      target: 今日は掃除は要りません。
      pronunciation: kyō wa sōji wa irimasen
      english: I don’t need the room cleaned today.
      responses:
        - target: タオルだけドアにお掛けします。
          pronunciation: taoru dake doa ni okake shimasu
          meaning: We’ll just hang towels on the door.
        - target: お部屋番号をお願いします。
          pronunciation: oheya bangō o onegai shimasu
          meaning: Your room number, please.
          answers:
            - target: '{room}です。'
              pronunciation: '{room} desu'
              english: It’s {room}.
              slots: {room: room}
            - target: このカードキーの部屋です。
              pronunciation: kono kādo kī no heya desu
              english: The room on this key card.
    ask-more-towels:
      intent: ask_more_towels
      target: タオルを追加でもらえますか？
      pronunciation: taoru o tsuika de moraemasu ka
      english: Could we have more towels?
      responses:
        - target: 何枚お持ちしましょうか？
          pronunciation: nanmai omochi shimashō ka
          audioText: なんまいお持ちしましょうか？
          meaning: How many shall I bring?
          answers:
            - target: '{sheets}お願いします。'
              pronunciation: '{sheets} onegai shimasu'
              english: '{sheets}, please.'
              slots: {sheets: sheets}
            - target: 人数分お願いします。
              pronunciation: ninzūbun onegai shimasu
              english: One for each of us, please.
        - target: フロントでお渡しします。
          pronunciation: furonto de owatashi shimasu
          meaning: You can get them at the front desk.
  Facilities:
    ask-door-width:
      intent: ask_door_width
      target: ドアの幅は何センチですか？
      pronunciation: doa no haba wa nansenchi desu ka
      audioText: ドアの幅はなんセンチですか？
      english: How wide is the door, in centimetres?
      responses:
        - target: 八十センチです。
          pronunciation: hachijussenchi desu
          meaning: Eighty centimetres.
        - target: 測ってまいります。
          pronunciation: hakatte mairimasu
          meaning: I’ll go and measure it.
    ask-pool-hours:
      intent: ask_pool_hours
      target: プールは何時までですか？
      pronunciation: pūru wa nanji made desu ka
      audioText: プールはなんじまでですか？
      english: Until what time is the pool open?
      responses:
        - target: 夜九時までです。
          pronunciation: yoru kuji made desu
          audioText: 夜くじまでです。
          meaning: Until nine at night.
        - target: 本日はお休みです。
          pronunciation: honjitsu wa oyasumi desu
          meaning: It’s closed today.
    ask-bike-storage:
      intent: ask_bike_storage
      target: 自転車を安全に置ける場所はありますか？
      pronunciation: jitensha o anzen ni okeru basho wa arimasu ka
      english: Is there somewhere safe to leave my bike?
      responses:
        - target: 裏に駐輪場があります。
          pronunciation: ura ni chūrinjō ga arimasu
          meaning: There’s bike parking at the back.
        - target: フロントでお預かりします。
          pronunciation: furonto de oazukari shimasu
          meaning: We’ll keep it at reception.
    ask-dry-clothes:
      intent: ask_dry_clothes
      target: 濡れた服と靴はどこで乾かせますか？
      pronunciation: nureta fuku to kutsu wa doko de kawakasemasu ka
      english: Where can I dry wet clothes and boots?
      responses:
        - target: 乾燥室をお使いください。
          pronunciation: kansōshitsu o otsukai kudasai
          meaning: Please use the drying room.
        - target: お部屋の浴室に干してください。
          pronunciation: oheya no yokushitsu ni hoshite kudasai
          meaning: Please hang them in your bathroom.
  During your stay:
    bath:
      answerInput: time
      target: 大浴場は何時まで入れますか？
      pronunciation: daiyokujō wa nanji made hairemasu ka
      audioText: 大浴場はなんじまでハイレますか？
      english: How late is the communal bath open?
      responses:
        - target: 深夜一時までです。
          pronunciation: shin’ya ichiji made desu
          meaning: Until one in the morning.
        - target: 一晩中ご利用いただけます。
          pronunciation: hitobanjū goriyō itadakemasu
          audioText: ひとばんじゅうご利用いただけます。
          meaning: You can use it all night.
    laundry:
      target: コインランドリーはありますか？
      pronunciation: koin randorī wa arimasu ka
      english: Is there a coin laundry?
      responses:
        - target: 三階です。洗剤は自動で入ります。
          pronunciation: sangai desu. senzai wa jidō de hairimasu
          audioText: さんがいです。洗剤は自動で入ります。
          meaning: On level three. Detergent is added automatically.
        - target: 歩いて五分の所にございます。
          pronunciation: aruite gofun no tokoro ni gozaimasu
          audioText: 歩いてごふんの所にございます。
          meaning: There’s one five minutes’ walk away.
    umbrella:
      target: 傘を貸してもらえますか？
      pronunciation: kasa o kashite moraemasu ka
      english: Could you lend me an umbrella?
      responses:
        - target: 玄関のものをお使いください。
          pronunciation: genkan no mono o otsukai kudasai
          meaning: Use one of those at the entrance.
        - target: 売店で販売しております。
          pronunciation: baiten de hanbai shite orimasu
          meaning: They’re on sale in the shop.
    parcel:
      target: 私宛ての荷物は届いていますか？
      pronunciation: watashi ate no nimotsu wa todoite imasu ka
      english: Has any luggage arrived for me?
      responses:
        - target: お部屋に入れてございます。
          pronunciation: oheya ni irete gozaimasu
          meaning: It’s been put in your room.
        - target: まだ届いておりません。
          pronunciation: mada todoite orimasen
          meaning: It hasn’t come yet.
    extend:
      intent: ask_extra_night
      target: もう一泊できますか？
      pronunciation: mō ippaku dekimasu ka
      english: Can I stay another night?
      responses:
        - target: 同じお部屋でお取りできます。
          pronunciation: onaji oheya de otori dekimasu
          meaning: You can keep the same room.
        - target: お部屋の移動が必要です。
          pronunciation: oheya no idō ga hitsuyō desu
          meaning: You’d need to change rooms.
    ask-medicine-fridge:
      intent: ask_medicine_fridge
      target: 薬を冷蔵庫で預かってもらえますか？凍らせないでください。
      pronunciation: kusuri o reizōko de azukatte moraemasu ka? kōrasenaide kudasai
      english: Could you keep my medicine in a fridge? It mustn’t freeze.
      responses:
        - target: はい、お名前を書いてお預かりします。
          pronunciation: hai, onamae o kaite oazukari shimasu
          meaning: Yes, we’ll label it and keep it for you.
        - target: お部屋の冷蔵庫をお使いください。
          pronunciation: oheya no reizōko o otsukai kudasai
          meaning: Please use the fridge in your room.
    ask-laundry-service:
      intent: ask_laundry_service
      target: クリーニングのサービスはありますか？
      pronunciation: kurīningu no sābisu wa arimasu ka
      english: Do you have a laundry service?
      responses:
        - target: 朝お預かりすれば、夕方に仕上がります。
          pronunciation: asa oazukari sureba, yūgata ni shiagarimasu
          meaning: Hand it in by morning and it’s ready by evening.
        - target: コインランドリーのみでございます。
          pronunciation: koin randorī nomi de gozaimasu
          meaning: We only have a coin laundry.
    ask-wake-up-call:
      intent: ask_wake_up_call
      target: '{time}にモーニングコールをお願いできますか？'
      pronunciation: '{time} ni mōningu kōru o onegai dekimasu ka'
      english: Could you give me a wake-up call at {time}?
      slots: {time: time=06:00}
      responses:
        - target: はい、お部屋番号は何番ですか？
          pronunciation: hai, oheya bangō wa nanban desu ka
          audioText: はい、お部屋番号はなんばんですか？
          meaning: Yes. What’s your room number?
          answers:
            - target: '{room}です。'
              pronunciation: '{room} desu'
              english: It’s {room}.
              slots: {room: room}
            - target: このカードキーの部屋です。
              pronunciation: kono kādo kī no heya desu
              english: The room on this key card.
        - target: お部屋の電話で設定できます。
          pronunciation: oheya no denwa de settei dekimasu
          meaning: You can set it on your room phone.
    ask-send-someone:
      intent: ask_send_someone
      target: どなたか見に来ていただけますか？
      pronunciation: donata ka mi ni kite itadakemasu ka
      english: Could you send someone to look at it?
      responses:
        - target: すぐに係の者が伺います。
          pronunciation: sugu ni kakari no mono ga ukagaimasu
          audioText: すぐにかかりのものが伺います。
          meaning: Someone will come right away.
        - target: 明日の朝になります。
          pronunciation: ashita no asa ni narimasu
          audioText: あしたの朝になります。
          meaning: It will be tomorrow morning.
    ask-keep-noise-down:
      intent: ask_keep_noise_down
      target: もう少し静かにしていただけますか？
      pronunciation: mō sukoshi shizuka ni shite itadakemasu ka
      english: Could you keep the noise down, please?
      responses:
        - target: すみません、気をつけます。
          pronunciation: sumimasen, ki o tsukemasu
          meaning: Sorry, we’ll be more careful.
        - target: うちの部屋ではないと思います。
          pronunciation: uchi no heya de wa nai to omoimasu
          meaning: I don’t think it’s our room.
    report-lost-room-key:
      intent: report_lost_room_key
      target: 部屋の鍵をなくしました。
      pronunciation: heya no kagi o nakushimashita
      english: I’ve lost my room key.
      responses:
        - target: 新しい鍵をご用意します。
          pronunciation: atarashii kagi o goyōi shimasu
          meaning: I’ll get you a new key.
        - target: 再発行には料金がかかります。
          pronunciation: saihakkō ni wa ryōkin ga kakarimasu
          meaning: There’s a charge for a replacement.
  Problems:
    locked-out:
      target: 鍵を部屋に置いたまま出てしまいました。
      pronunciation: kagi o heya ni oita mama dete shimaimashita
      english: I’ve left my key in the room.
      responses:
        - target: 新しいカードをお作りします。
          pronunciation: atarashii kādo o otsukuri shimasu
          meaning: I’ll make you a new card.
        - target: 係の者が開けに参ります。
          pronunciation: kakari no mono ga ake ni mairimasu
          meaning: Someone will come and open it.
    air-con:
      target: エアコンの使い方が分かりません。
      pronunciation: eakon no tsukaikata ga wakarimasen
      audioText: エアコンの使いかたが分かりません。
      english: I can’t work the air conditioner.
      responses:
        - target: このボタンで冷房と暖房を切り替えます。
          pronunciation: kono botan de reibō to danbō o kirikaemasu
          meaning: This button switches between cooling and heating.
        - target: 温度は全館共通です。
          pronunciation: ondo wa zenkan kyōtsū desu
          meaning: The temperature is set for the whole building.
    hot-water:
      intent: report_no_hot_water
      target: お湯が出ません。
      pronunciation: oyu ga demasen
      english: There’s no hot water.
      responses:
        - target: すぐ見に伺います。
          pronunciation: sugu mi ni ukagaimasu
          meaning: We’ll come and look at once.
        - target: しばらく流してみてください。
          pronunciation: shibaraku nagashite mite kudasai
          meaning: Try letting it run for a while.
    smoke:
      target: 部屋がたばこ臭いです。
      pronunciation: heya ga tabako kusai desu
      audioText: 部屋がたばこくさいです。
      english: The room smells of smoke.
      responses:
        - target: 別のお部屋をご用意します。
          pronunciation: betsu no oheya o goyōi shimasu
          meaning: We’ll find you another room.
        - target: 消臭をさせていただきます。
          pronunciation: shōshū o sasete itadakimasu
          audioText: しょうしゅうをさせていただきます。
          meaning: We’ll deodorise it.
    noise:
      target: 隣の部屋がうるさくて眠れません。
      pronunciation: tonari no heya ga urusakute nemuremasen
      english: The next room is too noisy for me to sleep.
      responses:
        - target: こちらから注意いたします。
          pronunciation: kochira kara chūi itashimasu
          meaning: We’ll speak to them.
        - target: お部屋をお替えしましょうか？
          pronunciation: oheya o okae shimashō ka
          meaning: Shall we move you?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: この部屋のままで大丈夫です。
              pronunciation: kono heya no mama de daijōbu desu
              english: I’ll stay in this room.
    not-found:
      target: これが予約の確認メールです。
      pronunciation: kore ga yoyaku no kakunin mēru desu
      english: This is my confirmation email.
      responses:
        - target: ご予約、確認できました。
          pronunciation: goyoyaku, kakunin dekimashita
          meaning: I’ve found your booking.
        - target: こちらは系列の別のホテルです。
          pronunciation: kochira wa keiretsu no betsu no hoteru desu
          meaning: This is for another hotel in our chain.
    fire-exit:
      target: 非常口はどこですか？
      pronunciation: hijōguchi wa doko desu ka
      english: Where is the emergency exit?
      responses:
        - target: 廊下の突き当たりです。
          pronunciation: rōka no tsukiatari desu
          meaning: At the end of the corridor.
        - target: ドアの案内図をご覧ください。
          pronunciation: doa no annaizu o goran kudasai
          meaning: See the plan on your door.
    report-room-fault:
      intent: report_room_fault
      target: '{fixture}が壊れています。'
      pronunciation: '{fixture} ga kowarete imasu'
      english: The {fixture} is broken.
      slots: {fixture: fixture}
      responses:
        - target: すぐ係の者が伺います。
          pronunciation: sugu kakari no mono ga ukagaimasu
          meaning: Someone will come right away.
        - target: 今日は直せないので、お部屋をお替えします。
          pronunciation: kyō wa naosenai node, oheya o okae shimasu
          audioText: きょうは直せないので、お部屋をお替えします。
          meaning: We can’t fix it today, so we’ll move you.
    report-key-fault:
      intent: report_key_fault
      target: この鍵ではドアが開きません。
      pronunciation: kono kagi de wa doa ga akimasen
      audioText: この鍵ではドアがあきません。
      english: This key won’t open the door.
      responses:
        - target: カードを作り直します。
          pronunciation: kādo o tsukurinaoshimasu
          meaning: I’ll make you a new card.
        - target: お部屋までご一緒します。
          pronunciation: oheya made goissho shimasu
          meaning: I’ll come to the room with you.
    report-room-dirty:
      intent: report_room_dirty
      target: 部屋が掃除されていません。
      pronunciation: heya ga sōji sarete imasen
      english: The room hasn’t been cleaned.
      responses:
        - target: 申し訳ございません。すぐ清掃いたします。
          pronunciation: mōshiwake gozaimasen. sugu seisō itashimasu
          meaning: I’m very sorry. We’ll clean it now.
        - target: 連泊中の清掃は、お申し込みが必要です。
          pronunciation: renpakuchū no seisō wa, omōshikomi ga hitsuyō desu
          audioText: レンパクチュウの清掃は、お申し込みが必要です。
          meaning: During a stay, cleaning has to be requested.
    report-bed-bugs:
      intent: report_bed_bugs
      target: 部屋にトコジラミがいます。
      pronunciation: heya ni tokojirami ga imasu
      english: There are bedbugs in the room.
      responses:
        - target: すぐ別のお部屋をご用意します。
          pronunciation: sugu betsu no oheya o goyōi shimasu
          meaning: We’ll find you another room at once.
        - target: 確認に伺います。お荷物は動かさないでください。
          pronunciation: kakunin ni ukagaimasu. onimotsu wa ugokasanaide kudasai
          meaning: We’ll come and check. Please don’t move your luggage.
    ask-change-room:
      intent: ask_change_room
      target: うるさいので、部屋を替えてもらえますか？
      pronunciation: urusai node, heya o kaete moraemasu ka
      english: It’s too noisy. Can I change rooms?
      responses:
        - target: 静かなお部屋をご用意します。
          pronunciation: shizuka na oheya o goyōi shimasu
          meaning: We’ll find you a quiet room.
        - target: 本日は満室ですが、明日なら可能です。
          pronunciation: honjitsu wa manshitsu desu ga, ashita nara kanō desu
          audioText: 本日は満室ですが、あしたなら可能です。
          meaning: We’re full today, but we can tomorrow.
  Checking out:
    late:
      intent: ask_late_checkout
      target: チェックアウトを遅らせられますか？
      pronunciation: chekkuauto o okuraseraremasu ka
      english: Can I check out later?
      responses:
        - target: 一時間千円で承ります。
          pronunciation: ichijikan sen en de uketamawarimasu
          meaning: Yes, at a thousand yen an hour.
        - target: 本日は十時まででお願いします。
          pronunciation: honjitsu wa jūji made de onegai shimasu
          meaning: It has to be by ten today.
    check-out:
      intent: check_out_hotel
      target: チェックアウトします。お世話になりました。
      pronunciation: chekkuauto shimasu. osewa ni narimashita
      english: I’m checking out. Thank you for everything.
      responses:
        - target: 追加のご精算はございません。
          pronunciation: tsuika no goseisan wa gozaimasen
          meaning: There’s nothing more to pay.
        - target: お気をつけて行ってらっしゃいませ。
          pronunciation: oki o tsukete itterasshaimase
          audioText: お気をつけていってらっしゃいませ。
          meaning: Have a safe journey.
    minibar:
      speakerRole: staff
      target: 冷蔵庫のお飲み物はご利用になりましたか？
      pronunciation: reizōko no onomimono wa goriyō ni narimashita ka
      english: Did you have any drinks from the fridge?
      responses:
        - target: 何も飲んでいません。
          pronunciation: nani mo nonde imasen
          audioText: なにも飲んでいません。
          meaning: I didn’t have anything.
        - target: ビールを一本飲みました。
          pronunciation: bīru o ippon nomimashita
          meaning: I had one beer.
    forward:
      target: スーツケースを次のホテルに送りたいです。
      pronunciation: sūtsukēsu o tsugi no hoteru ni okuritai desu
      english: I’d like to send my suitcase to my next hotel.
      responses:
        - target: 明日の午後に届きます。
          pronunciation: ashita no gogo ni todokimasu
          meaning: It will arrive tomorrow afternoon.
        - target: 住所と宿泊日を教えてください。
          pronunciation: jūsho to shukuhakubi o oshiete kudasai
          audioText: 住所とシュクハクビを教えてください。
          meaning: Give me the address and the date of your stay.
    bags-late:
      target: 夕方まで荷物を置いておけますか？
      pronunciation: yūgata made nimotsu o oite okemasu ka
      english: Can I leave my bags until this evening?
      responses:
        - target: 本日中でしたら大丈夫です。
          pronunciation: honjitsuchū deshitara daijōbu desu
          audioText: ほんじつちゅうでしたら大丈夫です。
          meaning: Yes, if you collect them today.
        - target: ロビーのロッカーをお使いください。
          pronunciation: robī no rokkā o otsukai kudasai
          meaning: Please use the lockers in the lobby.
    shuttle:
      target: 駅までの送迎はありますか？
      pronunciation: eki made no sōgei wa arimasu ka
      english: Is there a shuttle to the station?
      responses:
        - target: 三十分おきに出ております。
          pronunciation: sanjuppun oki ni dete orimasu
          audioText: さんじゅっぷんおきに出ております。
          meaning: It leaves every thirty minutes.
        - target: 送迎はしておりません。
          pronunciation: sōgei wa shite orimasen
          meaning: We don’t run one.
    taxi:
      target: 明日の朝、タクシーを呼んでください。
      pronunciation: ashita no asa, takushī o yonde kudasai
      english: Please call me a taxi for tomorrow morning.
      responses:
        - target: 何時にご出発ですか？
          pronunciation: nanji ni goshuppatsu desu ka
          audioText: なんじにご出発ですか？
          meaning: What time are you leaving?
          answers:
            - target: '{time}でお願いします。'
              pronunciation: '{time} de onegai shimasu'
              english: At {time}, please.
              slots: {time: time=07:00}
            - target: まだ決めていません。
              pronunciation: mada kimete imasen
              english: I haven’t decided yet.
        - target: 玄関前に待機しております。
          pronunciation: genkan mae ni taiki shite orimasu
          meaning: There are always some waiting outside.
    ask-checkout-time:
      intent: ask_checkout_time
      target: チェックアウトは何時ですか？
      pronunciation: chekkuauto wa nanji desu ka
      audioText: チェックアウトはなんじですか？
      english: What time is check-out?
      responses:
        - target: 十時でございます。
          pronunciation: jūji de gozaimasu
          audioText: じゅうじでございます。
          meaning: At ten.
        - target: 十一時までにお願いします。
          pronunciation: jūichiji made ni onegai shimasu
          audioText: じゅういちじまでにお願いします。
          meaning: By eleven, please.
    ask-leave-luggage:
      intent: ask_leave_luggage
      target: '{time}まで荷物を預かってもらえますか？'
      pronunciation: '{time} made nimotsu o azukatte moraemasu ka'
      english: Can we leave our luggage here until {time}?
      slots: {time: time=17:00}
      responses:
        - target: はい、お荷物はいくつですか？
          pronunciation: hai, onimotsu wa ikutsu desu ka
          meaning: Yes. How many bags?
          answers:
            - target: '{bags}です。'
              pronunciation: '{bags} desu'
              english: '{bags}.'
              slots: {bags: bags}
            - target: これだけです。
              pronunciation: kore dake desu
              english: Just this.
        - target: 申し訳ございません、駅のロッカーをご利用ください。
          pronunciation: mōshiwake gozaimasen, eki no rokkā o goriyō kudasai
          meaning: I’m sorry, please use the station lockers.
