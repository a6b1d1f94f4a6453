note: >-
  Go in the morning and bring cash. Produce is mostly priced by the piece, the basket or the hundred grams, and you should ask before
  touching or photographing it. Eat beside the stall rather than while walking, and hand back your rubbish. Haggling is only usual at flea
  markets.
sections:
  Looking:
    have-a-taste:
      speakerRole: staff
      target: よかったら、味見してください。
      pronunciation: yokattara, ajimi shite kudasai
      english: Have a taste if you like.
      responses:
        - target: ありがとうございます。いただきます。
          pronunciation: arigatō gozaimasu. itadakimasu
          meaning: Thank you, I will.
        - target: アレルギーがあるので、やめておきます。
          pronunciation: arerugī ga aru node, yamete okimasu
          meaning: I have an allergy, so I won’t.
    what-will-it-be:
      speakerRole: staff
      target: いらっしゃい！何にしましょう？
      pronunciation: irasshai! nani ni shimashō
      audioText: いらっしゃい！なににしましょう？
      english: Welcome! What can I get you?
      responses:
        - target: これを{count}ください。
          pronunciation: kore o {count} kudasai
          meaning: '{count} of these, please.'
          slots: {count: count}
        - target: 少し見せてください。
          pronunciation: sukoshi misete kudasai
          meaning: Let me have a look first.
    ask-what-is-this:
      intent: ask_what_is_this
      target: これは何という名前ですか？
      pronunciation: kore wa nan to iu namae desu ka
      audioText: これはなんという名前ですか？
      english: What’s this called?
      responses:
        - target: みょうがです。薬味に使います。
          pronunciation: myōga desu. yakumi ni tsukaimasu
          meaning: It’s myōga, used as a garnish.
        - target: 名前を書きますね。
          pronunciation: namae o kakimasu ne
          meaning: I’ll write the name down.
    ask-in-season:
      intent: ask_in_season
      target: 今は何が旬ですか？
      pronunciation: ima wa nani ga shun desu ka
      audioText: 今はなにが旬ですか？
      english: What’s in season?
      responses:
        - target: 手前に並んでいるのが旬ですよ。
          pronunciation: temae ni narande iru no ga shun desu yo
          meaning: The ones at the front are in season.
        - target: 今は柿がおいしいですよ。
          pronunciation: ima wa kaki ga oishii desu yo
          meaning: Persimmons are good now.
    ask-taste:
      intent: ask_taste
      target: 味見してもいいですか？
      pronunciation: ajimi shite mo ii desu ka
      english: May I have a taste?
      responses:
        - target: どうぞ、つまようじで取ってください。
          pronunciation: dōzo, tsumayōji de totte kudasai
          meaning: Go ahead, use a toothpick.
        - target: ごめんなさい、試食はないんです。
          pronunciation: gomen nasai, shishoku wa nai n desu
          meaning: Sorry, there are no samples.
    ask-local-produce:
      intent: ask_local_produce
      target: これは地元のものですか？
      pronunciation: kore wa jimoto no mono desu ka
      english: Is it from around here?
      responses:
        - target: 今朝、地元でとれたものです。
          pronunciation: kesa, jimoto de toreta mono desu
          audioText: けさ、地元でとれたものです。
          meaning: It’s local, fresh this morning.
        - target: これは北海道産です。
          pronunciation: kore wa hokkaidōsan desu
          meaning: This is from Hokkaido.
    ask-ripe:
      intent: ask_ripe
      target: もう熟していますか？
      pronunciation: mō jukushite imasu ka
      english: Are they ripe?
      responses:
        - target: 今が食べ頃ですよ。
          pronunciation: ima ga tabegoro desu yo
          meaning: They’re ready to eat now.
        - target: あと二日ほど置いてください。
          pronunciation: ato futsuka hodo oite kudasai
          audioText: あとふつかほど置いてください。
          meaning: Leave them about two more days.
    ask-pasteurised:
      intent: ask_pasteurised
      target: これは殺菌した牛乳で作っていますか？
      pronunciation: kore wa sakkin shita gyūnyū de tsukutte imasu ka
      english: Is it made with pasteurised milk?
      responses:
        - target: はい、殺菌した牛乳です。
          pronunciation: hai, sakkin shita gyūnyū desu
          meaning: Yes, the milk is pasteurised.
        - target: 殺菌していない牛乳です。
          pronunciation: sakkin shite inai gyūnyū desu
          meaning: The milk is unpasteurised.
        - target: すみません、分かりません。
          pronunciation: sumimasen, wakarimasen
          meaning: Sorry, I don’t know.
    ask-handmade:
      intent: ask_handmade
      target: これは手作りですか？
      pronunciation: kore wa tezukuri desu ka
      english: Is it handmade?
      responses:
        - target: はい、私が作りました。
          pronunciation: hai, watashi ga tsukurimashita
          meaning: Yes, I made it.
        - target: これは工場で作ったものです。
          pronunciation: kore wa kōjō de tsukutta mono desu
          meaning: This one is factory-made.
    ask-stall-photo:
      target: お店の写真を撮ってもいいですか？
      pronunciation: omise no shashin o totte mo ii desu ka
      english: May I photograph your stall?
      responses:
        - target: どうぞ、どうぞ。
          pronunciation: dōzo, dōzo
          meaning: Go right ahead.
        - target: 写真はお断りしています。
          pronunciation: shashin wa okotowari shite imasu
          meaning: We don’t allow photos.
  Buying:
    eat-now:
      speakerRole: staff
      target: ここで食べますか、持ち帰りますか？
      pronunciation: koko de tabemasu ka, mochikaerimasu ka
      english: Will you eat it here or take it away?
      responses:
        - target: ここで食べます。
          pronunciation: koko de tabemasu
          meaning: I’ll eat it here.
        - target: 持ち帰ります。
          pronunciation: mochikaerimasu
          meaning: I’ll take it away.
    ask-price-per-kilo:
      intent: ask_price_per_kilo
      target: 一キロいくらですか？
      pronunciation: ichikiro ikura desu ka
      audioText: いちきろいくらですか？
      english: How much is a kilo?
      responses:
        - target: 一キロ千五百円です。
          pronunciation: ichikiro sengohyaku en desu
          audioText: いちきろせんごひゃくえんです。
          meaning: It’s 1,500 yen a kilo.
        - target: これは百グラムの値段です。
          pronunciation: kore wa hyaku guramu no nedan desu
          audioText: これはひゃくぐらむの値段です。
          meaning: This is the price for a hundred grams.
    buy-by-weight:
      intent: buy_by_weight
      target: '{produce}を{grams}ください。'
      pronunciation: '{produce} o {grams} kudasai'
      english: '{grams} of {produce}, please.'
      slots: {produce: produce, grams: grams=500}
      responses:
        - target: このくらいでいいですか？
          pronunciation: kono kurai de ii desu ka
          meaning: Is about this much all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: もう少しお願いします。
              pronunciation: mō sukoshi onegai shimasu
              english: A little more, please.
        - target: 量り売りはしていないんです。
          pronunciation: hakariuri wa shite inai n desu
          audioText: ハカリウリはしていないんです。
          meaning: We don’t sell by weight.
    buy-by-count:
      intent: buy_by_count
      target: これを{count}お願いします。
      pronunciation: kore o {count} onegai shimasu
      english: '{count} of these, please.'
      slots: {count: count=3}
      responses:
        - target: はい、ほかにはよろしいですか？
          pronunciation: hai, hoka ni wa yoroshii desu ka
          meaning: Right. Will that be all?
          answers:
            - target: はい、以上です。
              pronunciation: hai, ijō desu
              english: Yes, that’s all.
            - target: これもください。
              pronunciation: kore mo kudasai
              english: This too, please.
        - target: 一つおまけしておきますね。
          pronunciation: hitotsu omake shite okimasu ne
          meaning: I’ll throw in an extra one.
    buy-cheese-piece:
      intent: buy_cheese_piece
      target: そのチーズを小さく一切れください。
      pronunciation: sono chīzu o chiisaku hitokire kudasai
      audioText: そのチーズを小さくひときれください。
      english: A small piece of that cheese, please.
      responses:
        - target: このくらいの大きさですか？
          pronunciation: kono kurai no ōkisa desu ka
          meaning: About this big?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: もう少し小さくしてください。
              pronunciation: mō sukoshi chiisaku shite kudasai
              english: A little smaller, please.
        - target: パックでしか売っていません。
          pronunciation: pakku de shika utte imasen
          meaning: It’s only sold in packs.
    ask-pick-own:
      intent: ask_pick_own
      target: 自分で選んでもいいですか？
      pronunciation: jibun de erande mo ii desu ka
      english: May I pick them myself?
      responses:
        - target: どうぞ、このかごに入れてください。
          pronunciation: dōzo, kono kago ni irete kudasai
          meaning: Yes, put them in this basket.
        - target: 傷みやすいので、指さして教えてください。
          pronunciation: itamiyasui node, yubisashite oshiete kudasai
          meaning: They bruise easily, so just point.
    ask-little-more:
      intent: ask_little_more
      target: もう少し増やしてください。
      pronunciation: mō sukoshi fuyashite kudasai
      english: A little more, please.
      responses:
        - target: これでどうですか？
          pronunciation: kore de dō desu ka
          meaning: How’s this?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: あと少しお願いします。
              pronunciation: ato sukoshi onegai shimasu
              english: Just a bit more, please.
        - target: もうこれで全部なんです。
          pronunciation: mō kore de zenbu na n desu
          meaning: That’s all I have left.
    ask-little-less:
      intent: ask_little_less
      target: もう少し減らしてください。
      pronunciation: mō sukoshi herashite kudasai
      english: A little less, please.
      responses:
        - target: はい、少し取りますね。
          pronunciation: hai, sukoshi torimasu ne
          meaning: Right, I’ll take some off.
        - target: これが一番少ない量です。
          pronunciation: kore ga ichiban sukunai ryō desu
          audioText: これがいちばん少ない量です。
          meaning: This is the smallest amount.
    say-enough:
      intent: say_enough
      target: それで十分です。ありがとうございます。
      pronunciation: sore de jūbun desu. arigatō gozaimasu
      audioText: それでじゅうぶんです。ありがとうございます。
      english: That’s enough, thank you.
      responses:
        - target: はい、八百円です。
          pronunciation: hai, happyaku en desu
          audioText: はい、ハッピャクエンです。
          meaning: Right, that’s eight hundred yen.
        - target: 毎度ありがとうございます。
          pronunciation: maido arigatō gozaimasu
          meaning: Thank you for your custom.
  Paying and packing:
    offer-price:
      intent: offer_price
      target: '{yen}にしてもらえませんか？'
      pronunciation: '{yen} ni shite moraemasen ka'
      english: Would you take {yen}?
      slots: {yen: yen}
      responses:
        - target: いいですよ。おまけします。
          pronunciation: ii desu yo. omake shimasu
          meaning: All right, I’ll do you a deal.
        - target: すみません、値引きはしていません。
          pronunciation: sumimasen, nebiki wa shite imasen
          meaning: Sorry, I don’t give discounts.
    say-too-expensive:
      intent: say_too_expensive
      target: 私にはちょっと高いです。
      pronunciation: watashi ni wa chotto takai desu
      english: That’s a bit too expensive for me.
      responses:
        - target: こちらなら、もっと安いですよ。
          pronunciation: kochira nara, motto yasui desu yo
          meaning: These are cheaper.
        - target: またよろしくお願いします。
          pronunciation: mata yoroshiku onegai shimasu
          meaning: Another time, then.
    ask-pack-for-travel:
      intent: ask_pack_for_travel
      target: 旅行で持ち歩けるように包んでもらえますか？
      pronunciation: ryokō de mochiarukeru yō ni tsutsunde moraemasu ka
      english: Can you pack it for travelling?
      responses:
        - target: 何時間くらい持ち歩きますか？
          pronunciation: nanjikan kurai mochiarukimasu ka
          audioText: なんじかんくらい持ち歩きますか？
          meaning: For about how many hours?
          answers:
            - target: 二、三時間です。
              pronunciation: ni, sanjikan desu
              audioText: にさんじかんです。
              english: Two or three.
            - target: 飛行機で海外に持ち帰ります。
              pronunciation: hikōki de kaigai ni mochikaerimasu
              english: I’m taking it home abroad by plane.
        - target: 生ものなので、持ち歩きは無理です。
          pronunciation: namamono na node, mochiaruki wa muri desu
          audioText: なまものなので、持ち歩きは無理です。
          meaning: It’s perishable, so it won’t travel.
    ask-where-to-eat:
      target: どこで食べればいいですか？
      pronunciation: doko de tabereba ii desu ka
      english: Where should I eat it?
      responses:
        - target: 店の横で食べてください。
          pronunciation: mise no yoko de tabete kudasai
          meaning: Eat it beside the stall.
        - target: 奥に休憩所があります。
          pronunciation: oku ni kyūkeijo ga arimasu
          audioText: 奥にきゅうけいじょがあります。
          meaning: There’s a seating area at the back.
