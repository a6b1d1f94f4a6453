note: >-
  You need not answer the welcoming “irasshaimase”. Take your shoes off before stepping into a fitting room, and expect sizes to run small;
  shoes are sized in centimetres. Prices are fixed, and many shops do not take returns for a change of mind. Bring your passport for
  tax-free shopping.
sections:
  Looking:
    can-i-help:
      speakerRole: staff
      target: 何かお探しですか？
      pronunciation: nanika osagashi desu ka
      audioText: なにかお探しですか？
      english: Are you looking for something?
      responses:
        - target: '{clothing}を探しています。'
          pronunciation: '{clothing} o sagashite imasu'
          meaning: I’m looking for {clothing}.
          slots: {clothing: clothing}
        - target: 大丈夫です。ありがとうございます。
          pronunciation: daijōbu desu. arigatō gozaimasu
          meaning: I’m fine, thank you.
    say-just-looking:
      intent: say_just_looking
      target: 見ているだけです。ありがとうございます。
      pronunciation: mite iru dake desu. arigatō gozaimasu
      english: I’m just looking, thanks.
      responses:
        - target: ごゆっくりご覧ください。
          pronunciation: goyukkuri goran kudasai
          meaning: Take your time.
        - target: 何かあれば、お声がけください。
          pronunciation: nanika areba, okoegake kudasai
          audioText: なにかあれば、お声がけください。
          meaning: Call me if you need anything.
    ask-for-clothing:
      intent: ask_for_clothing
      target: '{clothing}を探しています。'
      pronunciation: '{clothing} o sagashite imasu'
      english: I’m looking for {clothing}.
      slots: {clothing: clothing}
      responses:
        - target: こちらにございます。
          pronunciation: kochira ni gozaimasu
          meaning: Over here.
        - target: サイズはおいくつですか？
          pronunciation: saizu wa oikutsu desu ka
          meaning: What size are you?
          answers:
            - target: 測ってもらえますか？
              pronunciation: hakatte moraemasu ka
              english: Could you measure me?
            - target: 日本のサイズは分かりません。
              pronunciation: nihon no saizu wa wakarimasen
              audioText: にほんのサイズは分かりません。
              english: I don’t know my Japanese size.
        - target: 当店では扱っておりません。
          pronunciation: tōten de wa atsukatte orimasen
          meaning: We don’t stock that.
    ask-where-to-buy:
      intent: ask_where_to_buy
      target: '{purchase}はどこで買えますか？'
      pronunciation: '{purchase} wa doko de kaemasu ka'
      english: Where can I buy {purchase}?
      slots: {purchase: purchase}
      responses:
        - target: 駅前のお店にあると思います。
          pronunciation: ekimae no omise ni aru to omoimasu
          meaning: I think the shop by the station has that.
        - target: この近くでは売っていないですね。
          pronunciation: kono chikaku de wa utte inai desu ne
          meaning: Nowhere near here sells that.
    ask-souvenir:
      intent: ask_souvenir
      target: この土地のお土産を探しています。
      pronunciation: kono tochi no omiyage o sagashite imasu
      english: I’m looking for a local gift.
      responses:
        - target: ご予算はどのくらいですか？
          pronunciation: goyosan wa dono kurai desu ka
          meaning: What’s your budget?
          answers:
            - target: '{yen}くらいです。'
              pronunciation: '{yen} kurai desu'
              english: About {yen}.
              slots: {yen: small_yen}
            - target: まだ決めていません。
              pronunciation: mada kimete imasen
              english: I haven’t decided yet.
        - target: こちらは地元の職人が作ったものです。
          pronunciation: kochira wa jimoto no shokunin ga tsukutta mono desu
          meaning: These are made by local craftspeople.
    ask-cheaper-item:
      intent: ask_cheaper_item
      target: もう少し安いものはありますか？
      pronunciation: mō sukoshi yasui mono wa arimasu ka
      english: Do you have anything cheaper?
      responses:
        - target: こちらはセール中です。
          pronunciation: kochira wa sēruchū desu
          meaning: These are in the sale.
        - target: こちらが一番お安いものです。
          pronunciation: kochira ga ichiban oyasui mono desu
          audioText: こちらがいちばんお安いものです。
          meaning: This is our cheapest.
    ask-voltage:
      target: これは海外の電圧でも使えますか？
      pronunciation: kore wa kaigai no den’atsu de mo tsukaemasu ka
      english: Does this work on overseas voltage?
      responses:
        - target: はい、海外対応です。
          pronunciation: hai, kaigai taiō desu
          meaning: Yes, it’s made for use abroad.
        - target: 日本国内専用です。
          pronunciation: nihon kokunai sen’yō desu
          audioText: にほん国内専用です。
          meaning: It’s for use in Japan only.
  Trying on:
    face-cover:
      speakerRole: staff
      target: 靴を脱いで、フェイスカバーをお使いください。
      pronunciation: kutsu o nuide, feisu kabā o otsukai kudasai
      english: Please take off your shoes and use a face cover.
      responses:
        - target: はい、分かりました。
          pronunciation: hai, wakarimashita
          meaning: Yes, all right.
        - target: どうやって使うのですか？
          pronunciation: dō yatte tsukau no desu ka
          meaning: How do I use it?
    how-is-size:
      speakerRole: staff
      target: サイズはいかがですか？
      pronunciation: saizu wa ikaga desu ka
      english: How is the size?
      responses:
        - target: ぴったりです。
          pronunciation: pittari desu
          meaning: It fits perfectly.
        - target: 少しきついです。
          pronunciation: sukoshi kitsui desu
          meaning: It’s a little tight.
        - target: 少し大きいです。
          pronunciation: sukoshi ōkii desu
          meaning: It’s a little big.
    ask-try-on:
      intent: ask_try_on
      target: 試着してもいいですか？
      pronunciation: shichaku shite mo ii desu ka
      audioText: しちゃくしてもいいですか？
      english: Can I try it on?
      responses:
        - target: 試着室へご案内します。
          pronunciation: shichakushitsu e goannai shimasu
          audioText: しちゃくしつへご案内します。
          meaning: I’ll show you to the fitting room.
        - target: こちらは試着できない商品です。
          pronunciation: kochira wa shichaku dekinai shōhin desu
          audioText: こちらはしちゃくできない商品です。
          meaning: This item can’t be tried on.
    ask-clothing-size:
      intent: ask_clothing_size
      target: これの{size}はありますか？
      pronunciation: kore no {size} wa arimasu ka
      english: Do you have this in {size}?
      slots: {size: size}
      responses:
        - target: 在庫を見てまいります。
          pronunciation: zaiko o mite mairimasu
          meaning: I’ll check the stock.
        - target: こちらはフリーサイズです。
          pronunciation: kochira wa furī saizu desu
          meaning: This comes in one size.
    ask-shoe-size:
      intent: ask_shoe_size
      target: この靴の{shoe_size}はありますか？
      pronunciation: kono kutsu no {shoe_size} wa arimasu ka
      english: Do you have these shoes in size {shoe_size}?
      slots: {shoe_size: shoe_size}
      responses:
        - target: はい、お持ちします。
          pronunciation: hai, omochi shimasu
          meaning: Yes, I’ll bring them.
        - target: そのサイズはございません。
          pronunciation: sono saizu wa gozaimasen
          meaning: We don’t have that size.
    ask-other-colour:
      intent: ask_other_colour
      target: これの{colour}はありますか？
      pronunciation: kore no {colour} wa arimasu ka
      english: Do you have this in {colour}?
      slots: {colour: colour=blue}
      responses:
        - target: はい、ございます。
          pronunciation: hai, gozaimasu
          meaning: Yes, we do.
        - target: 出ている色だけです。
          pronunciation: dete iru iro dake desu
          meaning: Only the colours on display.
    ask-bigger-size:
      intent: ask_bigger_size
      target: もっと大きいサイズはありますか？
      pronunciation: motto ōkii saizu wa arimasu ka
      english: Do you have a bigger size?
      responses:
        - target: 一つ上をお持ちします。
          pronunciation: hitotsu ue o omochi shimasu
          audioText: 一つうえをお持ちします。
          meaning: I’ll bring the next size up.
        - target: これが一番大きいサイズです。
          pronunciation: kore ga ichiban ōkii saizu desu
          audioText: これがいちばん大きいサイズです。
          meaning: This is the largest size.
    ask-smaller-size:
      intent: ask_smaller_size
      target: もっと小さいサイズはありますか？
      pronunciation: motto chiisai saizu wa arimasu ka
      english: Do you have a smaller size?
      responses:
        - target: 一つ下をお持ちします。
          pronunciation: hitotsu shita o omochi shimasu
          audioText: 一つしたをお持ちします。
          meaning: I’ll bring the next size down.
        - target: お取り寄せになります。
          pronunciation: otoriyose ni narimasu
          meaning: We’d have to order it in.
  Paying:
    for-a-gift:
      speakerRole: staff
      target: プレゼントですか、ご自宅用ですか？
      pronunciation: purezento desu ka, gojitakuyō desu ka
      english: Is it a gift, or for yourself?
      responses:
        - target: プレゼントです。
          pronunciation: purezento desu
          meaning: It’s a gift.
        - target: 自分用です。
          pronunciation: jibun’yō desu
          meaning: It’s for me.
    buy-item:
      intent: buy_item
      target: これにします。
      pronunciation: kore ni shimasu
      english: I’ll take it.
      responses:
        - target: 新しいものをお出しします。
          pronunciation: atarashii mono o odashi shimasu
          meaning: I’ll get you a new one.
        - target: お支払いはどうなさいますか？
          pronunciation: oshiharai wa dō nasaimasu ka
          meaning: How would you like to pay?
          answers:
            - target: カードでお願いします。
              pronunciation: kādo de onegai shimasu
              english: By card, please.
            - target: 現金で払います。
              pronunciation: genkin de haraimasu
              english: I’ll pay cash.
    ask-gift-wrap:
      intent: ask_gift_wrap
      target: プレゼント用に包んでもらえますか？
      pronunciation: purezentoyō ni tsutsunde moraemasu ka
      english: Could you gift-wrap it?
      responses:
        - target: はい、値札は外しますね。
          pronunciation: hai, nefuda wa hazushimasu ne
          meaning: Yes, I’ll take the price tag off.
        - target: 有料ですが、よろしいですか？
          pronunciation: yūryō desu ga, yoroshii desu ka
          meaning: There’s a charge. Is that all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: では、やめておきます。
              pronunciation: de wa, yamete okimasu
              english: I’ll leave it, then.
    ask-tax-refund:
      intent: ask_tax_refund
      target: 免税の手続きをお願いできますか？
      pronunciation: menzei no tetsuzuki o onegai dekimasu ka
      english: Could you do the tax refund paperwork?
      responses:
        - target: パスポートはお持ちですか？
          pronunciation: pasupōto wa omochi desu ka
          meaning: Do you have your passport?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: 今は持っていません。
              pronunciation: ima wa motte imasen
              english: I don’t have it with me.
        - target: 当店は免税店ではございません。
          pronunciation: tōten wa menzeiten de wa gozaimasen
          meaning: We aren’t a tax-free shop.
    return-item:
      intent: return_item
      target: これを返品したいです。
      pronunciation: kore o henpin shitai desu
      english: I’d like to return this.
      responses:
        - target: レシートはお持ちですか？
          pronunciation: reshīto wa omochi desu ka
          meaning: Do you have the receipt?
          answers:
            - target: はい、これです。
              pronunciation: hai, kore desu
              english: Yes, here it is.
            - target: なくしました。
              pronunciation: nakushimashita
              english: I’ve lost it.
        - target: 不良品以外は返品できません。
          pronunciation: furyōhin igai wa henpin dekimasen
          meaning: Only faulty goods can be returned.
    exchange-item:
      intent: exchange_item
      target: これは交換できますか？
      pronunciation: kore wa kōkan dekimasu ka
      english: Can I exchange this?
      responses:
        - target: 未使用でしたら交換できます。
          pronunciation: mishiyō deshitara kōkan dekimasu
          meaning: Yes, if it’s unused.
        - target: セール品は交換できません。
          pronunciation: sēruhin wa kōkan dekimasen
          meaning: Sale goods can’t be exchanged.
  Services:
    ask-haircut:
      intent: ask_haircut
      target: カットをお願いします。
      pronunciation: katto o onegai shimasu
      english: I’d like a haircut.
      responses:
        - target: どのくらい切りますか？
          pronunciation: dono kurai kirimasu ka
          meaning: How much shall I take off?
          answers:
            - target: 少しだけ切ってください。
              pronunciation: sukoshi dake kitte kudasai
              english: Just a little, please.
            - target: この写真のようにしてください。
              pronunciation: kono shashin no yō ni shite kudasai
              english: Like this photo, please.
        - target: 今日は予約でいっぱいです。
          pronunciation: kyō wa yoyaku de ippai desu
          audioText: きょうは予約でいっぱいです。
          meaning: We’re fully booked today.
    ask-repair-item:
      intent: ask_repair_item
      target: '{repairable}を修理してもらえますか？'
      pronunciation: '{repairable} o shūri shite moraemasu ka'
      english: Can you repair my {repairable}?
      slots: {repairable: repairable}
      responses:
        - target: まず見せてください。
          pronunciation: mazu misete kudasai
          meaning: Let me see first.
        - target: こちらでは修理できません。
          pronunciation: kochira de wa shūri dekimasen
          meaning: We can’t repair that here.
