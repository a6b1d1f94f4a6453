note: >-
  Leave your shoes at the door, then undress fully behind the curtain marked 女 for women or 男 for men. Wash and rinse while seated before
  you get in, and keep hair and the small towel out of the water. Ask about tattoos before paying, never take a phone in, and dry off before
  going back to the lockers.
sections:
  At reception:
    day-visit:
      isKeyPhrase: true
      isWidgetEligible: true
      target: 日帰り入浴はできますか？
      pronunciation: higaeri nyūyoku wa dekimasu ka
      english: Can I bathe without staying the night?
      responses:
        - target: はい、三時まで受け付けています。
          pronunciation: hai, sanji made uketsukete imasu
          meaning: Yes, we admit visitors until three.
        - target: ご宿泊の方のみです。
          pronunciation: goshukuhaku no kata nomi desu
          audioText: ご宿泊のかたのみです。
          meaning: It’s for overnight guests only.
    tattoo:
      isKeyPhrase: true
      target: タトゥーがあっても入れますか？
      pronunciation: tatū ga atte mo hairemasu ka
      audioText: タトゥーがあってもハイレますか？
      english: Can I bathe if I have a tattoo?
      responses:
        - target: はい、そのままどうぞ。
          pronunciation: hai, sono mama dōzo
          meaning: Yes, just as you are.
        - target: シールで隠れれば大丈夫です。
          pronunciation: shīru de kakurereba daijōbu desu
          meaning: Yes, if a patch covers it.
        - target: 申し訳ございませんが、お断りしております。
          pronunciation: mōshiwake gozaimasen ga, okotowari shite orimasu
          audioText: もうしわけございませんが、お断りしております。
          meaning: I’m sorry, but we don’t allow them.
    private:
      isKeyPhrase: true
      answerInput: price
      target: 貸切風呂はありますか？
      pronunciation: kashikiriburo wa arimasu ka
      audioText: かしきりぶろはありますか？
      english: Is there a private bath to hire?
      responses:
        - target: 四十五分で二千円です。
          pronunciation: yonjūgofun de nisen en desu
          audioText: よんじゅうごふんで二千円です。
          meaning: It’s two thousand yen for forty-five minutes.
        - target: 今日は予約で埋まっています。
          pronunciation: kyō wa yoyaku de umatte imasu
          meaning: It’s fully booked today.
    towel:
      speakerRole: staff
      target: タオルはお持ちですか？
      pronunciation: taoru wa omochi desu ka
      english: Do you have a towel?
      responses:
        - target: はい、持ってきました。
          pronunciation: hai, motte kimashita
          meaning: Yes, I’ve brought one.
        - target: 大小一枚ずつ貸してください。
          pronunciation: daishō ichimai zutsu kashite kudasai
          meaning: I’d like to hire one large and one small.
    shoe-key:
      speakerRole: staff
      target: 靴箱の鍵をお預かりします。
      pronunciation: kutsubako no kagi o oazukari shimasu
      english: I’ll take your shoe locker key.
      responses:
        - target: はい、これです。
          pronunciation: hai, kore desu
          meaning: Here it is.
        - target: 帰りに返してもらえますか？
          pronunciation: kaeri ni kaeshite moraemasu ka
          meaning: Do I get it back when I leave?
    ticket:
      target: 入浴券はどのボタンですか？
      pronunciation: nyūyokuken wa dono botan desu ka
      english: Which button is the bathing ticket?
      responses:
        - target: 一番上の「大人」です。
          pronunciation: ichiban ue no otona desu
          audioText: いちばんうえの「大人」です。
          meaning: The top one, marked “adult”.
        - target: タオル付きならこちらです。
          pronunciation: taoru tsuki nara kochira desu
          meaning: This one includes a towel.
    soap:
      isWidgetEligible: true
      target: 石けんやシャンプーは中にありますか？
      pronunciation: sekken ya shanpū wa naka ni arimasu ka
      english: Are there soap and shampoo inside?
      responses:
        - target: 洗い場に置いてあります。
          pronunciation: araiba ni oite arimasu
          meaning: They’re at the washing stations.
        - target: ないので、ここでお買い求めください。
          pronunciation: nai node, koko de okaimotome kudasai
          meaning: No, so please buy them here.
    child:
      answerInput: number
      target: 子どもの混浴は何歳までですか？
      pronunciation: kodomo no kon’yoku wa nansai made desu ka
      audioText: 子どもの混浴はなんさいまでですか？
      english: Up to what age can a child bathe with a parent of the other sex?
      responses:
        - target: 六歳までです。
          pronunciation: rokusai made desu
          meaning: Up to six.
        - target: 未就学のお子様までですが、おむつの子は入れません。
          pronunciation: mishūgaku no okosama made desu ga, omutsu no ko wa hairemasen
          audioText: 未就学のお子様までですが、おむつの子はハイレません。
          meaning: Until they start school, but not if they’re in nappies.
    valuables:
      target: 貴重品はどこに預ければいいですか？
      pronunciation: kichōhin wa doko ni azukereba ii desu ka
      english: Where do I leave valuables?
      responses:
        - target: 受付横のロッカーへどうぞ。
          pronunciation: uketsuke yoko no rokkā e dōzo
          meaning: In the lockers beside reception.
        - target: 脱衣所に鍵付きのロッカーがあります。
          pronunciation: datsuijo ni kagitsuki no rokkā ga arimasu
          audioText: だついじょに鍵付きのロッカーがあります。
          meaning: There are lockers with keys in the changing room.
  Bathing rules:
    which-side:
      isKeyPhrase: true
      target: どちらが女湯で、どちらが男湯ですか？
      pronunciation: dochira ga onnayu de, dochira ga otokoyu desu ka
      audioText: どちらがおんなゆで、どちらがオトコユですか？
      english: Which is the women’s bath and which the men’s?
      responses:
        - target: 赤いのれんが女性、青が男性です。
          pronunciation: akai noren ga josei, ao ga dansei desu
          meaning: The red curtain is for women, the blue for men.
        - target: 朝と夜で入れ替わるのでご注意ください。
          pronunciation: asa to yoru de irekawaru node gochūi kudasai
          meaning: Take care, as they swap between morning and night.
    first-time:
      isKeyPhrase: true
      target: 温泉は初めてです。入り方を教えてください。
      pronunciation: onsen wa hajimete desu. hairikata o oshiete kudasai
      audioText: 温泉は初めてです。はいりかたを教えてください。
      english: It’s my first hot spring. Please tell me what to do.
      responses:
        - target: 体を洗って、泡を流してから入ります。
          pronunciation: karada o aratte, awa o nagashite kara hairimasu
          meaning: Wash and rinse off the soap before getting in.
        - target: この絵の順番どおりにどうぞ。
          pronunciation: kono e no junban dōri ni dōzo
          meaning: Follow the order in these pictures.
    swimsuit:
      intent: ask_bath_rules
      target: 水着を着てもいいですか？
      pronunciation: mizugi o kite mo ii desu ka
      english: May I wear a swimsuit?
      responses:
        - target: 何も着けずにお入りください。
          pronunciation: nani mo tsukezu ni ohairi kudasai
          audioText: なにも着けずにお入りください。
          meaning: Please bathe with nothing on.
        - target: 混浴では湯あみ着を使えます。
          pronunciation: kon’yoku de wa yuamigi o tsukaemasu
          audioText: 混浴では湯あみぎを使えます。
          meaning: You can wear a bathing wrap in the mixed bath.
    scar:
      target: 手術の痕を隠す入浴着は使えますか？
      pronunciation: shujutsu no ato o kakusu nyūyokugi wa tsukaemasu ka
      audioText: 手術のあとを隠すニュウヨクギは使えますか？
      english: May I wear a cover over a surgical scar?
      responses:
        - target: はい、着けたままお入りください。
          pronunciation: hai, tsuketa mama ohairi kudasai
          meaning: Yes, keep it on in the bath.
        - target: 責任者に確認いたします。
          pronunciation: sekininsha ni kakunin itashimasu
          meaning: I’ll check with the manager.
    towel-out:
      speakerRole: staff
      target: タオルは湯船に入れないでください。
      pronunciation: taoru wa yubune ni irenaide kudasai
      english: Please keep your towel out of the bath.
      responses:
        - target: すみません、知りませんでした。
          pronunciation: sumimasen, shirimasen deshita
          meaning: Sorry, I didn’t know.
        - target: 頭に載せればいいですか？
          pronunciation: atama ni nosereba ii desu ka
          meaning: Should I put it on my head?
    hair:
      speakerRole: staff
      target: 長い髪は結んでください。
      pronunciation: nagai kami wa musunde kudasai
      english: Please tie up long hair.
      responses:
        - target: はい、すぐ結びます。
          pronunciation: hai, sugu musubimasu
          meaning: Yes, right away.
        - target: ヘアゴムはありますか？
          pronunciation: heagomu wa arimasu ka
          meaning: Do you have a hair band?
    station-free:
      target: この洗い場は空いていますか？
      pronunciation: kono araiba wa aite imasu ka
      audioText: この洗い場はあいていますか？
      english: Is this washing station free?
      responses:
        - target: 空いていますよ。
          pronunciation: aite imasu yo
          audioText: あいていますよ。
          meaning: Yes, it’s free.
        - target: そこは使っています。隣をどうぞ。
          pronunciation: soko wa tsukatte imasu. tonari o dōzo
          meaning: I’m using that one. Take the next.
    cooler:
      target: ぬるめのお風呂はどれですか？
      pronunciation: nurume no ofuro wa dore desu ka
      english: Which bath is less hot?
      responses:
        - target: 手前が三十八度です。
          pronunciation: temae ga sanjūhachido desu
          meaning: The near one is thirty-eight degrees.
        - target: 露天のほうがぬるいですよ。
          pronunciation: roten no hō ga nurui desu yo
          meaning: The outdoor one is cooler.
    outdoor:
      isWidgetEligible: true
      target: 露天風呂へはどこから出ますか？
      pronunciation: rotenburo e wa doko kara demasu ka
      english: How do I get to the outdoor bath?
      responses:
        - target: 奥のガラス戸からです。
          pronunciation: oku no garasudo kara desu
          audioText: 奥のガラスどからです。
          meaning: Through the glass door at the back.
        - target: 一度着替えて、廊下の先です。
          pronunciation: ichido kigaete, rōka no saki desu
          meaning: Dress first, then go along the corridor.
    jewellery:
      target: アクセサリーは外したほうがいいですか？
      pronunciation: akusesarī wa hazushita hō ga ii desu ka
      english: Should I take off my jewellery?
      responses:
        - target: 銀は黒くなるので外してください。
          pronunciation: gin wa kuroku naru node hazushite kudasai
          meaning: Yes, silver turns black.
        - target: このお湯なら変色しません。
          pronunciation: kono oyu nara henshoku shimasen
          meaning: This water won’t tarnish it.
  Afterwards:
    dizzy:
      target: のぼせて、めまいがします。
      pronunciation: nobosete, memai ga shimasu
      english: I’ve overheated and feel dizzy.
      responses:
        - target: 立たずに、ここで休んでください。
          pronunciation: tatazu ni, koko de yasunde kudasai
          meaning: Don’t stand up. Rest here.
        - target: お水を持ってきます。係の人も呼びますね。
          pronunciation: omizu o motte kimasu. kakari no hito mo yobimasu ne
          meaning: I’ll bring some water, and call the staff too.
    rest:
      target: 湯上がりに休める部屋はありますか？
      pronunciation: yuagari ni yasumeru heya wa arimasu ka
      english: Is there a room to rest in after the bath?
      responses:
        - target: 畳の休憩所をお使いください。
          pronunciation: tatami no kyūkeijo o otsukai kudasai
          audioText: 畳のキュウケイジョをお使いください。
          meaning: Use the tatami lounge.
        - target: ロビーの椅子だけです。
          pronunciation: robī no isu dake desu
          meaning: Only the chairs in the lobby.
    milk:
      target: コーヒー牛乳を一本ください。
      pronunciation: kōhī gyūnyū o ippon kudasai
      english: A bottle of coffee milk, please.
      responses:
        - target: 瓶はこのケースに戻してください。
          pronunciation: bin wa kono kēsu ni modoshite kudasai
          meaning: Put the bottle back in this crate.
        - target: リストバンドで買えますよ。
          pronunciation: risutobando de kaemasu yo
          meaning: You can buy it with your wristband.
