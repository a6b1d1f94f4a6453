note: >-
  Hotels must copy the passports of guests who live abroad, so have them ready. Check-in times are kept strictly, but the desk will hold your bags. In a traditional inn, leave your shoes at the entrance, take slippers off on tatami and be punctual for dinner; there is no tipping.
sections:
  Checking in:
    check-in:
      target: チェックインをお願いします。
      pronunciation: chekkuin o onegai shimasu
      english: I’d like to check in.
      responses:
        - target: ご予約のお名前をお願いします。
          pronunciation: goyoyaku no onamae o onegai shimasu
          meaning: What name is the booking under?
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
    dinner-time:
      speakerRole: staff
      target: ご夕食は何時になさいますか？
      pronunciation: goyūshoku wa nanji ni nasaimasu ka
      audioText: ご夕食はなんじになさいますか？
      english: What time would you like dinner?
      responses:
        - target: 六時半でお願いします。
          pronunciation: rokuji han de onegai shimasu
          meaning: Half past six, please.
        - target: 一番遅い時間がいいです。
          pronunciation: ichiban osoi jikan ga ii desu
          meaning: The latest sitting, please.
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
    curfew:
      target: 門限はありますか？
      pronunciation: mongen wa arimasu ka
      english: Is there a curfew?
      responses:
        - target: 十一時に玄関を閉めます。
          pronunciation: jūichiji ni genkan o shimemasu
          meaning: We lock the front door at eleven.
        - target: カードキーでいつでも入れます。
          pronunciation: kādo kī de itsu de mo hairemasu
          audioText: カードキーでいつでもハイれます。
          meaning: Your key card lets you in at any time.
  During your stay:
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
    bath:
      target: 大浴場は何時まで入れますか？
      pronunciation: daiyokujō wa nanji made hairemasu ka
      audioText: 大浴場はなんじまでハイれますか？
      english: How late is the communal bath open?
      responses:
        - target: 深夜一時までです。
          pronunciation: shin’ya ichiji made desu
          meaning: Until one in the morning.
        - target: 一晩中ご利用いただけます。
          pronunciation: hitobanjū goriyō itadakemasu
          audioText: ひとばんじゅうご利用いただけます。
          meaning: You can use it all night.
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
      target: 変換プラグを借りられますか？
      pronunciation: henkan puragu o kariraremasu ka
      english: Can I borrow a plug adapter?
      responses:
        - target: どちらの国のものですか？
          pronunciation: dochira no kuni no mono desu ka
          meaning: For which country?
        - target: すべて貸し出し中です。
          pronunciation: subete kashidashichū desu
          meaning: They’re all out on loan.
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
      english: I can’t work the air conditioner.
      responses:
        - target: このボタンで冷房と暖房を切り替えます。
          pronunciation: kono botan de reibō to danbō o kirikaemasu
          meaning: This button switches between cooling and heating.
        - target: 温度は全館共通です。
          pronunciation: ondo wa zenkan kyōtsū desu
          meaning: The temperature is set for the whole building.
    hot-water:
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
  Checking out:
    late:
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
        - target: 玄関前に待機しております。
          pronunciation: genkan mae ni taiki shite orimasu
          meaning: There are always some waiting outside.
