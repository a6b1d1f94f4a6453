note: >-
  The cashier scans your shopping into another basket, and you often pay at a machine and pack at a separate table. Put cash in the small
  tray rather than the cashier’s hand. Bags cost a few yen, and ready meals are marked down in the evening.
sections:
  Finding things:
    basket:
      target: かごはどこにありますか？
      pronunciation: kago wa doko ni arimasu ka
      english: Where are the baskets?
      responses:
        - target: 入口のカートの横です。
          pronunciation: iriguchi no kāto no yoko desu
          meaning: By the trolleys at the entrance.
        - target: こちらをお使いください。
          pronunciation: kochira o otsukai kudasai
          meaning: Use this one.
    looking:
      speakerRole: staff
      target: 何かお探しですか？
      pronunciation: nanika osagashi desu ka
      audioText: なにかお探しですか？
      english: Are you looking for something?
      responses:
        - target: この写真の商品です。
          pronunciation: kono shashin no shōhin desu
          meaning: The product in this photo.
        - target: 見ているだけです。
          pronunciation: mite iru dake desu
          meaning: I’m just looking.
    milk:
      intent: ask_find_food
      target: '{grocery}の売り場はどこですか？'
      pronunciation: '{grocery} no uriba wa doko desu ka'
      english: Where can I find {grocery}?
      slots: {grocery: grocery}
      responses:
        - target: 突き当たりの右側です。
          pronunciation: tsukiatari no migigawa desu
          meaning: At the far end, on the right.
        - target: すみません、取り扱いがございません。
          pronunciation: sumimasen, toriatsukai ga gozaimasen
          meaning: Sorry, we don’t stock that.
    water:
      target: 炭酸の入っていない水はどれですか？
      pronunciation: tansan no haitte inai mizu wa dore desu ka
      english: Which water is still?
      responses:
        - target: この段は全部そうです。
          pronunciation: kono dan wa zenbu sō desu
          meaning: Everything on this shelf.
        - target: それは炭酸水です。こちらをどうぞ。
          pronunciation: sore wa tansansui desu. kochira o dōzo
          meaning: That one’s sparkling. Take this.
    deli:
      target: お弁当やお惣菜はどこですか？
      pronunciation: obentō ya osōzai wa doko desu ka
      english: Where are the ready meals?
      responses:
        - target: 一番奥です。
          pronunciation: ichiban oku desu
          meaning: Right at the back.
        - target: 地下一階です。
          pronunciation: chika ikkai desu
          meaning: In the basement.
    baby-food:
      target: 離乳食は置いていますか？
      pronunciation: rinyūshoku wa oite imasu ka
      english: Do you stock baby food?
      responses:
        - target: 七番の通路です。
          pronunciation: nanaban no tsūro desu
          meaning: Aisle seven.
        - target: 隣のドラッグストアにございます。
          pronunciation: tonari no doraggusutoa ni gozaimasu
          meaning: The drugstore next door has it.
    detergent:
      target: 一回分の洗濯洗剤はありますか？
      pronunciation: ikkaibun no sentaku senzai wa arimasu ka
      english: Do you have single-use laundry detergent?
      responses:
        - target: 旅行用品の棚です。
          pronunciation: ryokō yōhin no tana desu
          meaning: With the travel goods.
        - target: ボトルのものだけです。
          pronunciation: botoru no mono dake desu
          meaning: Only bottles.
    stock:
      target: これの在庫はまだありますか？
      pronunciation: kore no zaiko wa mada arimasu ka
      english: Do you have any more of these?
      responses:
        - target: 裏を見てまいります。
          pronunciation: ura o mite mairimasu
          meaning: I’ll look in the back.
        - target: 出ている分だけです。
          pronunciation: dete iru bun dake desu
          meaning: Only what’s on the shelf.
    local:
      target: この地域ならではのお菓子はありますか？
      pronunciation: kono chiiki naradewa no okashi wa arimasu ka
      english: Are there any sweets special to this area?
      responses:
        - target: 地元の商品はこのコーナーです。
          pronunciation: jimoto no shōhin wa kono kōnā desu
          meaning: Local products are in this section.
        - target: 駅の売店のほうが多いですよ。
          pronunciation: eki no baiten no hō ga ōi desu yo
          meaning: The station shop has more.
    reach:
      intent: ask_reach_shelf
      target: 上の商品を取ってもらえますか？
      pronunciation: ue no shōhin o totte moraemasu ka
      english: Could you get that down for me?
      responses:
        - target: こちらですか？
          pronunciation: kochira desu ka
          meaning: This one?
          answers:
            - target: はい、そうです。
              pronunciation: hai, sō desu
              english: Yes, that’s right.
            - target: その隣のです。
              pronunciation: sono tonari no desu
              english: The one next to it.
        - target: 踏み台を持ってきます。
          pronunciation: fumidai o motte kimasu
          meaning: I’ll fetch a step.
    ask-baby-products:
      intent: ask_baby_products
      target: おむつと離乳食はどこですか？
      pronunciation: omutsu to rinyūshoku wa doko desu ka
      english: Where are the nappies and baby food?
      responses:
        - target: 日用品の奥のベビーコーナーです。
          pronunciation: nichiyōhin no oku no bebī kōnā desu
          audioText: にちようひんの奥のベビーコーナーです。
          meaning: In the baby section, beyond the household goods.
        - target: ドラッグストアのほうがそろっています。
          pronunciation: doraggusutoa no hō ga sorotte imasu
          meaning: A drugstore has a better range.
    ask-batteries:
      intent: ask_batteries
      target: これと同じ電池はありますか？
      pronunciation: kore to onaji denchi wa arimasu ka
      english: Do you have batteries like this one?
      responses:
        - target: レジの横にあります。
          pronunciation: reji no yoko ni arimasu
          meaning: They’re beside the till.
        - target: すみません、ここにはありません。
          pronunciation: sumimasen, koko ni wa arimasen
          meaning: Sorry, we don’t have those here.
  Fresh food:
    raw-fish:
      target: この魚は生で食べられますか？
      pronunciation: kono sakana wa nama de taberaremasu ka
      audioText: この魚はなまで食べられますか？
      english: Can this fish be eaten raw?
      responses:
        - target: はい、お刺身用です。
          pronunciation: hai, osashimiyō desu
          meaning: Yes, it’s for sashimi.
        - target: 加熱用です。必ず火を通してください。
          pronunciation: kanetsuyō desu. kanarazu hi o tōshite kudasai
          meaning: It’s for cooking. You must cook it through.
    fillet:
      target: 魚をさばいてもらえますか？
      pronunciation: sakana o sabaite moraemasu ka
      english: Could you prepare the fish for me?
      responses:
        - target: 三枚おろしでいいですか？
          pronunciation: sanmai oroshi de ii desu ka
          meaning: Filleted?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 刺身にしてください。
              pronunciation: sashimi ni shite kudasai
              english: As sashimi, please.
        - target: 担当の者が帰ってしまいました。
          pronunciation: tantō no mono ga kaette shimaimashita
          meaning: The fishmonger has gone home.
    weight:
      intent: order_deli_weight
      target: '{deli_food}を{grams}ください。'
      pronunciation: '{deli_food} o {grams} kudasai'
      english: '{grams} of {deli_food}, please.'
      slots: {deli_food: deli_food, grams: grams}
      responses:
        - target: 少し超えてもよろしいですか？
          pronunciation: sukoshi koete mo yoroshii desu ka
          meaning: Is a little over all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 少し減らしてください。
              pronunciation: sukoshi herashite kudasai
              english: A little less, please.
        - target: パック売りのみです。
          pronunciation: pakku uri nomi desu
          meaning: It’s only sold in packs.
    ready:
      target: このまま食べられますか？
      pronunciation: kono mama taberaremasu ka
      english: Can I eat this as it is?
      responses:
        - target: はい、調理済みです。
          pronunciation: hai, chōrizumi desu
          meaning: Yes, it’s ready to eat.
        - target: レンジで温めてください。
          pronunciation: renji de atatamete kudasai
          meaning: Heat it in a microwave.
    ripe:
      target: このメロンは食べ頃ですか？
      pronunciation: kono meron wa tabegoro desu ka
      english: Is this melon ripe?
      responses:
        - target: 今日がちょうどいいですよ。
          pronunciation: kyō ga chōdo ii desu yo
          meaning: It’s just right today.
        - target: あと二日ほど置いてください。
          pronunciation: ato futsuka hodo oite kudasai
          audioText: あとふつかほど置いてください。
          meaning: Leave it about two more days.
    loose:
      target: りんごはばらで買えますか？
      pronunciation: ringo wa bara de kaemasu ka
      english: Can I buy apples loose?
      responses:
        - target: はい、一個の値段です。
          pronunciation: hai, ikko no nedan desu
          meaning: Yes, the price is for one.
        - target: 袋入りだけです。
          pronunciation: fukuroiri dake desu
          meaning: Only by the bag.
    ask-weigh-produce:
      intent: ask_weigh_produce
      target: これは自分で量りますか？
      pronunciation: kore wa jibun de hakarimasu ka
      english: Do I weigh this myself?
      responses:
        - target: レジでお量りします。
          pronunciation: reji de ohakari shimasu
          meaning: We’ll weigh it at the till.
        - target: 一個ずつの値段なので、量らなくて大丈夫です。
          pronunciation: ikko zutsu no nedan na node, hakaranakute daijōbu desu
          audioText: いっこずつの値段なので、量らなくて大丈夫です。
          meaning: It’s priced by the piece, so there’s no need.
  Labels:
    salt-sugar:
      target: これは塩ですか、砂糖ですか？
      pronunciation: kore wa shio desu ka, satō desu ka
      english: Is this salt or sugar?
      responses:
        - target: お塩です。
          pronunciation: oshio desu
          meaning: Salt.
        - target: お砂糖です。
          pronunciation: osatō desu
          meaning: Sugar.
    date:
      intent: ask_use_by_date
      target: 消費期限はどこに書いてありますか？
      pronunciation: shōhi kigen wa doko ni kaite arimasu ka
      english: Where is the use-by date?
      responses:
        - target: ここです。年、月、日の順です。
          pronunciation: koko desu. nen, tsuki, hi no jun desu
          audioText: ここです。ねん、つき、ひの順です。
          meaning: Here. It goes year, month, day.
        - target: 底にあります。明日までです。
          pronunciation: soko ni arimasu. ashita made desu
          meaning: On the bottom. It’s tomorrow.
    unsweetened:
      target: このヨーグルトは無糖ですか？
      pronunciation: kono yōguruto wa mutō desu ka
      english: Is this yoghurt unsweetened?
      responses:
        - target: はい、プレーンです。
          pronunciation: hai, purēn desu
          meaning: Yes, it’s plain.
        - target: 加糖です。無糖は隣です。
          pronunciation: katō desu. mutō wa tonari desu
          meaning: It’s sweetened. The plain one is next to it.
    alcoholic:
      target: この缶はお酒ですか？
      pronunciation: kono kan wa osake desu ka
      english: Is this can alcoholic?
      responses:
        - target: はい、チューハイです。
          pronunciation: hai, chūhai desu
          meaning: Yes, it’s a spirit mixed with soda.
        - target: いいえ、ジュースです。
          pronunciation: iie, jūsu desu
          meaning: No, it’s a soft drink.
    label:
      target: アレルギー表示はどこですか？
      pronunciation: arerugī hyōji wa doko desu ka
      english: Where is the allergen information?
      responses:
        - target: 裏の原材料の欄です。
          pronunciation: ura no genzairyō no ran desu
          meaning: In the ingredients panel on the back.
        - target: ばら売りの分は担当に確認します。
          pronunciation: barauri no bun wa tantō ni kakunin shimasu
          meaning: For loose items I’ll ask the department.
    tax:
      target: この値段は税込みですか？
      pronunciation: kono nedan wa zeikomi desu ka
      english: Does this price include tax?
      responses:
        - target: はい、税込みです。
          pronunciation: hai, zeikomi desu
          meaning: Yes, tax is included.
        - target: 小さく書いてあるほうが税込みです。
          pronunciation: chiisaku kaite aru hō ga zeikomi desu
          meaning: The figure in small print includes tax.
    sticker:
      target: このシールはどういう意味ですか？
      pronunciation: kono shīru wa dō iu imi desu ka
      english: What does this sticker mean?
      responses:
        - target: 半額という意味です。
          pronunciation: hangaku to iu imi desu
          meaning: It means half price.
        - target: レジで二割引きになります。
          pronunciation: reji de niwaribiki ni narimasu
          meaning: Twenty per cent comes off at the till.
    markdown:
      answerInput: time
      target: 値引きは何時頃からですか？
      pronunciation: nebiki wa nanji goro kara desu ka
      audioText: 値引きはなんじごろからですか？
      english: When do the reductions start?
      responses:
        - target: だいたい七時過ぎです。
          pronunciation: daitai shichiji sugi desu
          audioText: だいたいしちじ過ぎです。
          meaning: Usually after seven.
        - target: 日によって違います。
          pronunciation: hi ni yotte chigaimasu
          meaning: It depends on the day.
    ask-water-still:
      intent: ask_water_still
      target: この水は炭酸入りですか、炭酸なしですか？
      pronunciation: kono mizu wa tansan iri desu ka, tansan nashi desu ka
      audioText: この水は炭酸いりですか、炭酸なしですか？
      english: Is this water sparkling or still?
      responses:
        - target: 炭酸なしです。
          pronunciation: tansan nashi desu
          meaning: It’s still.
        - target: 炭酸入りです。
          pronunciation: tansan iri desu
          audioText: 炭酸いりです。
          meaning: It’s sparkling.
  At the till:
    points:
      speakerRole: staff
      target: ポイントカードはお持ちですか？
      pronunciation: pointo kādo wa omochi desu ka
      english: Do you have a loyalty card?
      responses:
        - target: 持っていません。
          pronunciation: motte imasen
          meaning: I don’t have one.
        - target: 旅行者なので大丈夫です。
          pronunciation: ryokōsha na node daijōbu desu
          meaning: I’m a visitor, so no thanks.
    bag:
      speakerRole: staff
      target: レジ袋はご利用ですか？
      pronunciation: rejibukuro wa goriyō desu ka
      english: Do you need a bag?
      responses:
        - target: 大きいのを一枚ください。
          pronunciation: ōkii no o ichimai kudasai
          meaning: One large one, please.
        - target: 自分のがあります。
          pronunciation: jibun no ga arimasu
          meaning: I have my own.
    chopsticks:
      speakerRole: staff
      target: お箸は何膳お付けしますか？
      pronunciation: ohashi wa nanzen otsuke shimasu ka
      audioText: お箸はなんぜんお付けしますか？
      english: How many pairs of chopsticks?
      responses:
        - target: 二膳お願いします。
          pronunciation: nizen onegai shimasu
          meaning: Two pairs, please.
        - target: 要りません。
          pronunciation: irimasen
          meaning: None, thanks.
    machine:
      speakerRole: staff
      target: 二番の精算機でお支払いください。
      pronunciation: niban no seisanki de oshiharai kudasai
      english: Please pay at machine two.
      responses:
        - target: あれですね。
          pronunciation: are desu ne
          meaning: That one there?
        - target: 操作を手伝ってもらえますか？
          pronunciation: sōsa o tetsudatte moraemasu ka
          meaning: Could you help me use it?
    instalments:
      speakerRole: staff
      target: お支払いは一括でよろしいですか？
      pronunciation: oshiharai wa ikkatsu de yoroshii desu ka
      english: Shall I charge the card in a single payment?
      responses:
        - target: はい、一括で。
          pronunciation: hai, ikkatsu de
          meaning: Yes, one payment.
        - target: 円で払いたいです。
          pronunciation: en de haraitai desu
          meaning: I’d like to pay in yen.
    cash-till:
      target: このレジは現金も使えますか？
      pronunciation: kono reji wa genkin mo tsukaemasu ka
      english: Does this till take cash too?
      responses:
        - target: はい、使えます。
          pronunciation: hai, tsukaemasu
          meaning: Yes, it does.
        - target: こちらはキャッシュレス専用です。
          pronunciation: kochira wa kyasshuresu sen’yō desu
          meaning: This one is cashless only.
    remove:
      target: やっぱりこれはやめます。
      pronunciation: yappari kore wa yamemasu
      english: I’ll leave this one after all.
      responses:
        - target: お戻ししておきます。
          pronunciation: omodoshi shite okimasu
          meaning: I’ll put it back for you.
        - target: では、取り消しますね。
          pronunciation: dewa, torikeshimasu ne
          meaning: I’ll take it off, then.
    ask-till-open:
      intent: ask_till_open
      target: このレジは開いていますか？
      pronunciation: kono reji wa aite imasu ka
      audioText: このレジはあいていますか？
      english: Is this till open?
      responses:
        - target: はい、どうぞ。
          pronunciation: hai, dōzo
          meaning: Yes, go ahead.
        - target: 隣のレジへお願いします。
          pronunciation: tonari no reji e onegai shimasu
          meaning: Please use the next till.
    ask-self-checkout-help:
      intent: ask_self_checkout_help
      target: セルフレジの操作を手伝ってもらえますか？
      pronunciation: serufu reji no sōsa o tetsudatte moraemasu ka
      english: Could you help me with the self-checkout?
      responses:
        - target: はい、英語の画面にしますね。
          pronunciation: hai, eigo no gamen ni shimasu ne
          meaning: Yes, I’ll switch the screen to English.
        - target: こちらのレジで承ります。
          pronunciation: kochira no reji de uketamawarimasu
          meaning: I can serve you at this till.
  Packing:
    ask-carrier-bag:
      intent: ask_carrier_bag
      target: レジ袋を一枚ください。
      pronunciation: rejibukuro o ichimai kudasai
      audioText: レジ袋をいちまいください。
      english: A bag, please.
      responses:
        - target: 大きいのと小さいの、どちらにしますか？
          pronunciation: ōkii no to chiisai no, dochira ni shimasu ka
          meaning: Large or small?
          answers:
            - target: 大きいのをください。
              pronunciation: ōkii no o kudasai
              english: Large, please.
            - target: 小さいのをください。
              pronunciation: chiisai no o kudasai
              english: Small, please.
        - target: 一枚五円になります。
          pronunciation: ichimai go en ni narimasu
          audioText: いちまいごえんになります。
          meaning: They’re five yen each.
    decline-carrier-bag:
      intent: decline_carrier_bag
      target: 袋は要りません。
      pronunciation: fukuro wa irimasen
      english: I don’t need a bag.
      responses:
        - target: では、シールを貼りますね。
          pronunciation: de wa, shīru o harimasu ne
          meaning: I’ll put a sticker on it, then.
        - target: ご協力ありがとうございます。
          pronunciation: gokyōryoku arigatō gozaimasu
          meaning: Thank you, that helps.
    pack:
      target: 袋詰めはどこですればいいですか？
      pronunciation: fukurozume wa doko de sureba ii desu ka
      english: Where do I pack my shopping?
      responses:
        - target: あちらの台でお願いします。
          pronunciation: achira no dai de onegai shimasu
          meaning: At that table, please.
        - target: こちらでお入れします。
          pronunciation: kochira de oire shimasu
          meaning: I’ll pack it for you here.
    ice:
      target: 持ち帰り用の氷はありますか？
      pronunciation: mochikaeriyō no kōri wa arimasu ka
      english: Is there ice to keep things cold?
      responses:
        - target: 出口の製氷機からどうぞ。
          pronunciation: deguchi no seihyōki kara dōzo
          meaning: Take some from the machine by the exit.
        - target: ドライアイスならございます。
          pronunciation: dorai aisu nara gozaimasu
          meaning: We only have dry ice.
    microwave:
      target: 電子レンジは使えますか？
      pronunciation: denshi renji wa tsukaemasu ka
      english: Is there a microwave I can use?
      responses:
        - target: お会計のあとにどうぞ。
          pronunciation: okaikei no ato ni dōzo
          meaning: Yes, once you’ve paid.
        - target: 当店には置いておりません。
          pronunciation: tōten ni wa oite orimasen
          meaning: We don’t have one here.
    box:
      target: 段ボール箱をもらってもいいですか？
      pronunciation: danbōrubako o moratte mo ii desu ka
      english: May I take a cardboard box?
      responses:
        - target: ご自由にお持ちください。
          pronunciation: gojiyū ni omochi kudasai
          meaning: Help yourself.
        - target: サービスカウンターでお渡しします。
          pronunciation: sābisu kauntā de owatashi shimasu
          meaning: You can get one at the service desk.
  Problems:
    no-barcode:
      target: バーコードが読み取れません。
      pronunciation: bākōdo ga yomitoremasen
      english: The barcode won’t scan.
      responses:
        - target: 手で入力しますね。
          pronunciation: te de nyūryoku shimasu ne
          meaning: I’ll key it in.
        - target: 野菜は画面から選んでください。
          pronunciation: yasai wa gamen kara erande kudasai
          meaning: For vegetables, choose on the screen.
    twice:
      target: 同じ物が二回打たれています。
      pronunciation: onaji mono ga nikai utarete imasu
      english: The same item has been rung up twice.
      responses:
        - target: すぐ返金いたします。
          pronunciation: sugu henkin itashimasu
          meaning: I’ll refund it right away.
        - target: 袋の中を確認させてください。
          pronunciation: fukuro no naka o kakunin sasete kudasai
          meaning: Let me check in the bag.
    declined:
      target: カードが通りません。
      pronunciation: kādo ga tōrimasen
      english: My card isn’t going through.
      responses:
        - target: 差し込んでみてください。
          pronunciation: sashikonde mite kudasai
          meaning: Try inserting it.
        - target: 別のカードはお持ちですか？
          pronunciation: betsu no kādo wa omochi desu ka
          meaning: Do you have another card?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 現金で払います。
              pronunciation: genkin de haraimasu
              english: I’ll pay cash.
    return:
      target: 間違えて買いました。返品できますか？
      pronunciation: machigaete kaimashita. henpin dekimasu ka
      english: I bought this by mistake. Can I return it?
      responses:
        - target: 未開封でレシートがあればできます。
          pronunciation: mikaifū de reshīto ga areba dekimasu
          meaning: Yes, unopened and with the receipt.
        - target: 生鮮食品は返品できません。
          pronunciation: seisen shokuhin wa henpin dekimasen
          audioText: せいせん食品は返品できません。
          meaning: Fresh food can’t be returned.
    change:
      target: お釣りを取り忘れました。
      pronunciation: otsuri o toriwasuremashita
      english: I forgot to take my change.
      responses:
        - target: お預かりしております。
          pronunciation: oazukari shite orimasu
          meaning: We’ve kept it for you.
        - target: どのレジでしたか？
          pronunciation: dono reji deshita ka
          meaning: Which till was it?
          answers:
            - target: あのレジです。
              pronunciation: ano reji desu
              english: That till.
            - target: 覚えていません。
              pronunciation: oboete imasen
              english: I don’t remember.
    recycle:
      target: ペットボトルはどこに捨てればいいですか？
      pronunciation: petto botoru wa doko ni sutereba ii desu ka
      english: Where do I put plastic bottles?
      responses:
        - target: 外の回収ボックスです。
          pronunciation: soto no kaishū bokkusu desu
          meaning: In the recycling box outside.
        - target: キャップとラベルは外してください。
          pronunciation: kyappu to raberu wa hazushite kudasai
          meaning: Please remove the cap and label.
    report-wrong-price:
      intent: report_wrong_price
      target: 棚の値段と違います。
      pronunciation: tana no nedan to chigaimasu
      english: The price on the shelf was different.
      responses:
        - target: 棚の表示は税抜きの値段です。
          pronunciation: tana no hyōji wa zeinuki no nedan desu
          audioText: 棚の表示はゼイヌキの値段です。
          meaning: The shelf shows the price before tax.
        - target: 失礼しました。確認してまいります。
          pronunciation: shitsurei shimashita. kakunin shite mairimasu
          meaning: I’m sorry. I’ll go and check.
