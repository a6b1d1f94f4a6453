note: >-
  Many bars have only a few seats, so open the door and ask before walking in. A seat charge, often with a small snack, is normal and takes
  the place of a tip. Keep your voice low in a cocktail bar, and ask before taking photographs.
sections:
  Arriving:
    alone:
      target: 一人でも入れますか？
      pronunciation: hitori de mo hairemasu ka
      audioText: ひとりでもハイレますか？
      english: May I come in on my own?
      responses:
        - target: カウンターへどうぞ。
          pronunciation: kauntā e dōzo
          meaning: Take a seat at the counter.
        - target: すみません、会員制なんです。
          pronunciation: sumimasen, kaiinsei nan desu
          meaning: Sorry, it’s members only.
    open:
      target: もう開いていますか？
      pronunciation: mō aite imasu ka
      audioText: もうあいていますか？
      english: Are you open yet?
      responses:
        - target: はい、今開けたところです。
          pronunciation: hai, ima aketa tokoro desu
          meaning: Yes, we’ve just opened.
        - target: 八時からです。
          pronunciation: hachiji kara desu
          meaning: We open at eight.
    cover:
      answerInput: price
      target: チャージはかかりますか？
      pronunciation: chāji wa kakarimasu ka
      english: Is there a cover charge?
      responses:
        - target: お一人様、千円です。
          pronunciation: ohitori-sama, sen en desu
          audioText: おひとり様、千円です。
          meaning: A thousand yen each.
        - target: ノーチャージです。
          pronunciation: nō chāji desu
          meaning: There’s no cover charge.
    id:
      speakerRole: staff
      target: 年齢を確認できるものはお持ちですか？
      pronunciation: nenrei o kakunin dekiru mono wa omochi desu ka
      english: Do you have proof of age?
      responses:
        - target: パスポートがあります。
          pronunciation: pasupōto ga arimasu
          meaning: I have my passport.
        - target: 今は持っていません。
          pronunciation: ima wa motte imasen
          meaning: Not on me.
    coat:
      speakerRole: staff
      target: 上着をお預かりしましょうか？
      pronunciation: uwagi o oazukari shimashō ka
      english: Shall I take your coat?
      responses:
        - target: ありがとうございます。お願いします。
          pronunciation: arigatō gozaimasu. onegai shimasu
          meaning: Yes, thank you.
        - target: 着たままで大丈夫です。
          pronunciation: kita mama de daijōbu desu
          meaning: I’ll keep it on.
    one-drink:
      target: 一杯だけでもいいですか？
      pronunciation: ippai dake de mo ii desu ka
      english: Is it all right to have just one drink?
      responses:
        - target: 一杯でも大歓迎です。
          pronunciation: ippai de mo daikangei desu
          meaning: You’re very welcome for one.
        - target: 二杯からお願いしております。
          pronunciation: nihai kara onegai shite orimasu
          meaning: There’s a two-drink minimum.
    friend:
      target: あとで友人が一人来ます。
      pronunciation: ato de yūjin ga hitori kimasu
      audioText: あとで友人がひとり来ます。
      english: A friend is joining me later.
      responses:
        - target: お隣を空けておきます。
          pronunciation: otonari o akete okimasu
          audioText: お隣をあけておきます。
          meaning: I’ll keep the next seat free.
        - target: お席の確保はできかねます。
          pronunciation: oseki no kakuho wa dekikanemasu
          meaning: I’m afraid we can’t hold a seat.
    smoking:
      target: ここはたばこが吸えますか？
      pronunciation: koko wa tabako ga suemasu ka
      english: Is smoking allowed here?
      responses:
        - target: はい、灰皿をどうぞ。
          pronunciation: hai, haizara o dōzo
          meaning: Yes, here’s an ashtray.
        - target: 店内は禁煙です。
          pronunciation: tennai wa kin’en desu
          meaning: It’s no smoking inside.
    ask-smoking-area:
      intent: ask_smoking_area
      target: たばこはどこで吸えますか？
      pronunciation: tabako wa doko de suemasu ka
      english: Where can I smoke?
      responses:
        - target: 奥に喫煙室がございます。
          pronunciation: oku ni kitsuenshitsu ga gozaimasu
          meaning: There’s a smoking room at the back.
        - target: 路上は禁煙なので、駅前の喫煙所へどうぞ。
          pronunciation: rojō wa kin’en na node, ekimae no kitsuenjo e dōzo
          audioText: 路上は禁煙なので、駅前のきつえんじょへどうぞ。
          meaning: Not in the street. Use the smoking area by the station.
  Ordering:
    what-drink:
      speakerRole: staff
      target: 何をお作りしましょうか？
      pronunciation: nani o otsukuri shimashō ka
      audioText: なにをお作りしましょうか？
      english: What can I make you?
      responses:
        - target: ジントニックをください。
          pronunciation: jin tonikku o kudasai
          meaning: A gin and tonic, please.
        - target: お任せします。
          pronunciation: omakase shimasu
          meaning: I’ll leave it to you.
    taste:
      speakerRole: staff
      target: どんな味がお好みですか？
      pronunciation: donna aji ga okonomi desu ka
      english: What sort of flavour do you like?
      responses:
        - target: さっぱりしたものが好きです。
          pronunciation: sappari shita mono ga suki desu
          meaning: I like something refreshing.
        - target: 甘めがいいです。
          pronunciation: amame ga ii desu
          meaning: On the sweet side.
    list:
      target: 値段の分かるメニューはありますか？
      pronunciation: nedan no wakaru menyū wa arimasu ka
      english: Is there a menu with prices?
      responses:
        - target: こちらをご覧ください。
          pronunciation: kochira o goran kudasai
          meaning: Have a look at this.
        - target: メニューはなく、一杯千五百円前後です。
          pronunciation: menyū wa naku, ippai sen gohyaku en zengo desu
          meaning: There’s no menu. Drinks are around 1,500 yen.
    no-alcohol:
      intent: ask_alcohol_free
      target: ノンアルコールで何か作れますか？
      pronunciation: non’arukōru de nanika tsukuremasu ka
      audioText: ノンアルコールでなにか作れますか？
      english: Can you make something without alcohol?
      responses:
        - target: 炭酸は大丈夫ですか？
          pronunciation: tansan wa daijōbu desu ka
          meaning: Is fizzy all right?
          answers:
            - target: はい、大丈夫です。
              pronunciation: hai, daijōbu desu
              english: Yes, that’s fine.
            - target: 炭酸なしでお願いします。
              pronunciation: tansan nashi de onegai shimasu
              english: Nothing fizzy, please.
        - target: ゆずのモヒートはいかがですか？
          pronunciation: yuzu no mohīto wa ikaga desu ka
          meaning: How about a yuzu mojito?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: ほかのものはありますか？
              pronunciation: hoka no mono wa arimasu ka
              english: Is there anything else?
    strong:
      target: これは強いお酒ですか？
      pronunciation: kore wa tsuyoi osake desu ka
      english: Is this a strong drink?
      responses:
        - target: 三十度くらいあります。
          pronunciation: sanjūdo kurai arimasu
          meaning: It’s about thirty per cent.
        - target: ビールと同じくらいです。
          pronunciation: bīru to onaji kurai desu
          meaning: About the same as beer.
    snack:
      intent: ask_bar_snacks
      target: 何かおつまみはありますか？
      pronunciation: nanika otsumami wa arimasu ka
      audioText: なにかおつまみはありますか？
      english: Do you have any nibbles?
      responses:
        - target: ナッツとチーズがございます。
          pronunciation: nattsu to chīzu ga gozaimasu
          meaning: We have nuts and cheese.
        - target: フードは終わってしまいました。
          pronunciation: fūdo wa owatte shimaimashita
          meaning: The kitchen has closed.
    order-without-ice:
      intent: order_without_ice
      target: 氷なしでお願いします。
      pronunciation: kōri nashi de onegai shimasu
      english: No ice, please.
      responses:
        - target: 氷なしですね。
          pronunciation: kōri nashi desu ne
          meaning: No ice, then.
        - target: グラスを冷やしてお出しします。
          pronunciation: gurasu o hiyashite odashi shimasu
          meaning: I’ll serve it in a chilled glass.
    order-same-again:
      intent: order_same_again
      target: 同じものをもう一杯ください。
      pronunciation: onaji mono o mō ippai kudasai
      audioText: 同じものをもういっぱいください。
      english: The same again, please.
      responses:
        - target: すぐお作りします。
          pronunciation: sugu otsukuri shimasu
          meaning: I’ll make it now.
        - target: すみません、ラストオーダーは終わりました。
          pronunciation: sumimasen, rasuto ōdā wa owarimashita
          meaning: Sorry, last orders have passed.
  Beer and wine:
    order-beers:
      intent: order_beers
      target: ビールを{beers}ください。
      pronunciation: bīru o {beers} kudasai
      english: '{beers}, please.'
      slots: {beers: beers}
      responses:
        - target: 生でよろしいですか？
          pronunciation: nama de yoroshii desu ka
          audioText: なまでよろしいですか？
          meaning: Is draught all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 瓶でお願いします。
              pronunciation: bin de onegai shimasu
              english: Bottled, please.
        - target: はい、ただいま。
          pronunciation: hai, tadaima
          meaning: Coming right up.
    craft:
      intent: ask_local_beer
      target: 地元のクラフトビールはありますか？
      pronunciation: jimoto no kurafuto bīru wa arimasu ka
      english: Do you have a local craft beer?
      responses:
        - target: 樽で三種類ございます。
          pronunciation: taru de sanshurui gozaimasu
          meaning: We have three on tap.
        - target: 瓶ならございます。
          pronunciation: bin nara gozaimasu
          meaning: Only in bottles.
    wine:
      target: グラスワインはありますか？
      pronunciation: gurasu wain wa arimasu ka
      english: Do you have wine by the glass?
      responses:
        - target: 赤と白、どちらになさいますか？
          pronunciation: aka to shiro, dochira ni nasaimasu ka
          meaning: Red or white?
          answers:
            - target: 赤をください。
              pronunciation: aka o kudasai
              english: Red, please.
            - target: 白をください。
              pronunciation: shiro o kudasai
              english: White, please.
        - target: ワインはボトルのみです。
          pronunciation: wain wa botoru nomi desu
          meaning: Wine is by the bottle only.
    order-red-wine:
      intent: order_red_wine
      target: 赤ワインをグラスでください。
      pronunciation: akawain o gurasu de kudasai
      english: A glass of red wine, please.
      responses:
        - target: 軽めと重め、どちらがお好みですか？
          pronunciation: karume to omome, dochira ga okonomi desu ka
          audioText: かるめとおもめ、どちらがお好みですか？
          meaning: Do you prefer light or full-bodied?
          answers:
            - target: 軽めがいいです。
              pronunciation: karume ga ii desu
              audioText: かるめがいいです。
              english: Light, please.
            - target: 重めがいいです。
              pronunciation: omome ga ii desu
              audioText: おもめがいいです。
              english: Full-bodied, please.
        - target: ワインは置いていないんです。
          pronunciation: wain wa oite inai n desu
          meaning: We don’t stock wine.
    order-white-wine:
      intent: order_white_wine
      target: 白ワインをグラスでください。
      pronunciation: shiro wain o gurasu de kudasai
      english: A glass of white wine, please.
      responses:
        - target: 辛口でよろしいですか？
          pronunciation: karakuchi de yoroshii desu ka
          audioText: からくちでよろしいですか？
          meaning: Is dry all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 甘口がいいです。
              pronunciation: amakuchi ga ii desu
              english: I’d prefer sweet.
        - target: 白はボトルのみです。
          pronunciation: shiro wa botoru nomi desu
          meaning: White is by the bottle only.
  Spirits:
    whisky:
      target: 日本のウイスキーを飲んでみたいです。
      pronunciation: nihon no uisukī o nonde mitai desu
      english: I’d like to try a Japanese whisky.
      responses:
        - target: スモーキーなものはお好きですか？
          pronunciation: sumōkī na mono wa osuki desu ka
          meaning: Do you like it smoky?
          answers:
            - target: はい、好きです。
              pronunciation: hai, suki desu
              english: Yes, I do.
            - target: まろやかなほうがいいです。
              pronunciation: maroyaka na hō ga ii desu
              english: I’d prefer something mellow.
        - target: まずは白州がおすすめです。
          pronunciation: mazu wa hakushū ga osusume desu
          audioText: まずはハクシュウがおすすめです。
          meaning: I’d start with Hakushu.
    how-serve:
      speakerRole: staff
      target: 飲み方はどうなさいますか？
      pronunciation: nomikata wa dō nasaimasu ka
      audioText: 飲みかたはどうなさいますか？
      english: How would you like it served?
      responses:
        - target: ロックでお願いします。
          pronunciation: rokku de onegai shimasu
          meaning: On the rocks, please.
        - target: ストレートでください。
          pronunciation: sutorēto de kudasai
          meaning: Neat, please.
        - target: 水割りにします。
          pronunciation: mizuwari ni shimasu
          meaning: With water and ice.
    highball:
      target: ハイボールを薄めでください。
      pronunciation: haibōru o usume de kudasai
      english: A weak whisky and soda, please.
      responses:
        - target: 銘柄のご希望はございますか？
          pronunciation: meigara no gokibō wa gozaimasu ka
          meaning: Any particular brand?
          answers:
            - target: お任せします。
              pronunciation: omakase shimasu
              english: I’ll leave it to you.
            - target: 日本のウイスキーでお願いします。
              pronunciation: nihon no uisukī de onegai shimasu
              audioText: にほんのウイスキーでお願いします。
              english: A Japanese whisky, please.
        - target: レモンはお入れしますか？
          pronunciation: remon wa oire shimasu ka
          meaning: With lemon?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
    half-measure:
      target: ハーフショットでも頼めますか？
      pronunciation: hāfu shotto de mo tanomemasu ka
      english: Can I order a half measure?
      responses:
        - target: はい、飲み比べにいいですよ。
          pronunciation: hai, nomikurabe ni ii desu yo
          meaning: Yes, it’s good for comparing.
        - target: シングルからになります。
          pronunciation: shinguru kara ni narimasu
          meaning: A single is the smallest.
    bottle-price:
      answerInput: price
      target: あのボトルは一杯いくらですか？
      pronunciation: ano botoru wa ippai ikura desu ka
      english: How much is a glass from that bottle?
      responses:
        - target: 四千円になります。
          pronunciation: yonsen en ni narimasu
          meaning: Four thousand yen.
        - target: あれはお客様のボトルです。
          pronunciation: are wa okyakusama no botoru desu
          meaning: That’s a customer’s own bottle.
    gin:
      target: 国産のジンは置いていますか？
      pronunciation: kokusan no jin wa oite imasu ka
      english: Do you stock Japanese gin?
      responses:
        - target: 山椒が香るものがございます。
          pronunciation: sanshō ga kaoru mono ga gozaimasu
          audioText: さんしょうが香るものがございます。
          meaning: There’s one scented with sanshō pepper.
        - target: あいにく切らしております。
          pronunciation: ainiku kirashite orimasu
          meaning: I’m afraid we’ve run out.
    fruit:
      target: 旬の果物でカクテルを作ってください。
      pronunciation: shun no kudamono de kakuteru o tsukutte kudasai
      english: Please make me a cocktail with seasonal fruit.
      responses:
        - target: 今日は桃と梨がございます。
          pronunciation: kyō wa momo to nashi ga gozaimasu
          meaning: Today we have peach and pear.
        - target: ベースはジンでよろしいですか？
          pronunciation: bēsu wa jin de yoroshii desu ka
          meaning: Is gin all right as the base?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: ウォッカでお願いします。
              pronunciation: wokka de onegai shimasu
              english: Vodka, please.
    plum:
      target: 梅酒をソーダ割りでください。
      pronunciation: umeshu o sōdawari de kudasai
      english: Plum liqueur with soda, please.
      responses:
        - target: 自家製のものでお作りします。
          pronunciation: jikasei no mono de otsukuri shimasu
          meaning: I’ll use our home-made one.
        - target: ゆず酒しかないんです。
          pronunciation: yuzushu shika nai n desu
          audioText: ゆずしゅしかないんです。
          meaning: We only have yuzu liqueur.
  At the counter:
    another:
      speakerRole: staff
      target: 次のお飲み物はいかがですか？
      pronunciation: tsugi no onomimono wa ikaga desu ka
      english: Would you like another drink?
      responses:
        - target: 同じものをください。
          pronunciation: onaji mono o kudasai
          meaning: The same again, please.
        - target: 今は大丈夫です。
          pronunciation: ima wa daijōbu desu
          meaning: I’m fine for now.
    holiday:
      speakerRole: staff
      target: ご旅行ですか？
      pronunciation: goryokō desu ka
      english: Are you here on holiday?
      responses:
        - target: はい、日本は初めてです。
          pronunciation: hai, nihon wa hajimete desu
          meaning: Yes, it’s my first time in Japan.
        - target: 仕事で来ました。
          pronunciation: shigoto de kimashita
          meaning: I’m here for work.
    chaser:
      target: チェイサーをください。
      pronunciation: cheisā o kudasai
      english: A glass of water on the side, please.
      responses:
        - target: 氷はお入れしますか？
          pronunciation: kōri wa oire shimasu ka
          meaning: With ice?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
        - target: 常温のお水をどうぞ。
          pronunciation: jōon no omizu o dōzo
          meaning: Here’s some at room temperature.
    label:
      target: ラベルを撮ってもいいですか？
      pronunciation: raberu o totte mo ii desu ka
      english: May I photograph the label?
      responses:
        - target: ボトルを前に置きますね。
          pronunciation: botoru o mae ni okimasu ne
          meaning: I’ll put the bottle in front of you.
        - target: フラッシュなしでお願いします。
          pronunciation: furasshu nashi de onegai shimasu
          meaning: No flash, please.
    treat:
      target: マスターも一杯いかがですか？
      pronunciation: masutā mo ippai ikaga desu ka
      english: Will you have one yourself?
      responses:
        - target: では、いただきます。
          pronunciation: dewa, itadakimasu
          meaning: Thank you, I will.
        - target: お気持ちだけいただきます。
          pronunciation: okimochi dake itadakimasu
          meaning: That’s kind, but no thank you.
    cheers:
      target: 乾杯しましょう！
      pronunciation: kanpai shimashō
      english: Let’s drink a toast!
      responses:
        - target: 乾杯！
          pronunciation: kanpai
          meaning: Cheers!
        - target: 日本へようこそ！
          pronunciation: nihon e yōkoso
          meaning: Welcome to Japan!
    music:
      target: 今かかっている曲は何ですか？
      pronunciation: ima kakatte iru kyoku wa nan desu ka
      audioText: 今かかっている曲はなんですか？
      english: What’s this song that’s playing?
      responses:
        - target: ジャケットをお見せしますね。
          pronunciation: jaketto o omise shimasu ne
          meaning: I’ll show you the sleeve.
        - target: 昔の日本のジャズです。
          pronunciation: mukashi no nihon no jazu desu
          meaning: It’s old Japanese jazz.
    next-bar:
      target: この近くにいいお店はありますか？
      pronunciation: kono chikaku ni ii omise wa arimasu ka
      english: Is there another good place nearby?
      responses:
        - target: 上の階のバーがいいですよ。
          pronunciation: ue no kai no bā ga ii desu yo
          meaning: The bar upstairs is good.
        - target: 客引きにはついて行かないでくださいね。
          pronunciation: kyakuhiki ni wa tsuite ikanaide kudasai ne
          meaning: Just don’t follow any street touts.
    until:
      answerInput: time
      target: 今夜は何時までやっていますか？
      pronunciation: kon’ya wa nanji made yatte imasu ka
      audioText: 今夜はなんじまでやっていますか？
      english: How late are you open tonight?
      responses:
        - target: 二時までです。
          pronunciation: niji made desu
          meaning: Until two.
        - target: そろそろ閉店です。
          pronunciation: sorosoro heiten desu
          meaning: We’re about to close.
    make-toast:
      intent: make_toast
      target: 乾杯！
      pronunciation: kanpai
      english: Cheers!
      responses:
        - target: 乾杯！お疲れさまです。
          pronunciation: kanpai! otsukaresama desu
          meaning: Cheers! Here’s to the end of the day.
        - target: いい旅になりますように。
          pronunciation: ii tabi ni narimasu yō ni
          meaning: Here’s to a good trip.
    offer-round:
      intent: offer_round
      target: この一杯は私がおごります。
      pronunciation: kono ippai wa watashi ga ogorimasu
      audioText: このいっぱいは私がおごります。
      english: This round is on me.
      responses:
        - target: ありがとうございます。ごちそうになります。
          pronunciation: arigatō gozaimasu. gochisō ni narimasu
          meaning: Thank you, that’s generous.
        - target: いえいえ、割り勘にしましょう。
          pronunciation: ieie, warikan ni shimashō
          meaning: No, no, let’s split it.
  Paying and leaving:
    each-time:
      target: 支払いは一杯ごとですか？
      pronunciation: shiharai wa ippai goto desu ka
      english: Do I pay drink by drink?
      responses:
        - target: はい、その都度お願いします。
          pronunciation: hai, sono tsudo onegai shimasu
          meaning: Yes, each time, please.
        - target: お帰りの際で結構です。
          pronunciation: okaeri no sai de kekkō desu
          meaning: Just pay when you leave.
    settle:
      answerInput: price
      target: チェックをお願いします。
      pronunciation: chekku o onegai shimasu
      english: I’d like to settle up.
      responses:
        - target: こちらの金額になります。
          pronunciation: kochira no kingaku ni narimasu
          meaning: This is the total.
        - target: ご一緒でよろしいですか？
          pronunciation: goissho de yoroshii desu ka
          meaning: All together?
          answers:
            - target: はい、一緒でお願いします。
              pronunciation: hai, issho de onegai shimasu
              english: Yes, all together.
            - target: 別々でお願いします。
              pronunciation: betsubetsu de onegai shimasu
              english: Separately, please.
    my-round:
      target: 二人分、私が払います。
      pronunciation: futaribun, watashi ga haraimasu
      audioText: ふたりぶん、私が払います。
      english: I’ll pay for both of us.
      responses:
        - target: 合わせて六千円です。
          pronunciation: awasete rokusen en desu
          meaning: That’s six thousand yen in all.
        - target: お連れ様からいただいております。
          pronunciation: otsuresama kara itadaite orimasu
          meaning: Your companion has already paid.
    last-train:
      target: 今出れば終電に間に合いますか？
      pronunciation: ima dereba shūden ni ma ni aimasu ka
      english: Will I make the last train if I leave now?
      responses:
        - target: 急げば間に合います。
          pronunciation: isogeba ma ni aimasu
          meaning: You will if you hurry.
        - target: もうタクシーしかないですね。
          pronunciation: mō takushī shika nai desu ne
          meaning: It’s taxis only by now.
  Problems:
    what-charge:
      target: この料金は何ですか？
      pronunciation: kono ryōkin wa nan desu ka
      audioText: この料金はなんですか？
      english: What is this charge for?
      responses:
        - target: お席料です。
          pronunciation: osekiryō desu
          meaning: It’s the seat charge.
        - target: 深夜料金です。
          pronunciation: shin’ya ryōkin desu
          meaning: It’s the late-night surcharge.
    bothered:
      intent: report_harassment
      target: あの人がしつこくて困っています。助けてもらえますか？
      pronunciation: ano hito ga shitsukokute komatte imasu. tasukete moraemasu ka
      english: That person won’t leave me alone. Can you help?
      responses:
        - target: 私から注意します。
          pronunciation: watashi kara chūi shimasu
          meaning: I’ll have a word with them.
        - target: こちらの席へお移りください。
          pronunciation: kochira no seki e outsuri kudasai
          meaning: Please move to this seat.
    friend-unwell:
      target: 連れの具合が悪いです。
      pronunciation: tsure no guai ga warui desu
      english: My companion is unwell.
      responses:
        - target: お水をお持ちします。
          pronunciation: omizu o omochi shimasu
          meaning: I’ll bring some water.
        - target: 救急車を呼びましょうか？
          pronunciation: kyūkyūsha o yobimashō ka
          meaning: Shall I call an ambulance?
          answers:
            - target: はい、救急車を呼んでください。
              pronunciation: hai, kyūkyūsha o yonde kudasai
              english: Yes, call an ambulance.
            - target: タクシーを呼んでください。
              pronunciation: takushī o yonde kudasai
              english: Please call a taxi.
    broke-glass:
      target: グラスを割ってしまいました。
      pronunciation: gurasu o watte shimaimashita
      english: I’ve broken a glass.
      responses:
        - target: おけがはありませんか？
          pronunciation: okega wa arimasen ka
          meaning: Are you hurt?
          answers:
            - target: けがはありません。
              pronunciation: kega wa arimasen
              english: I’m not hurt.
            - target: 少し切りました。
              pronunciation: sukoshi kirimashita
              english: I’ve cut myself a little.
        - target: 危ないので触らないでください。
          pronunciation: abunai node sawaranaide kudasai
          meaning: Don’t touch it, it’s sharp.
    report-spiked-drink:
      intent: report_spiked_drink
      target: 飲み物に薬を入れられたかもしれません。
      pronunciation: nomimono ni kusuri o irerareta kamo shiremasen
      english: My drink may have been spiked.
      responses:
        - target: もう飲まないでください。救急車と警察を呼びます。
          pronunciation: mō nomanaide kudasai. kyūkyūsha to keisatsu o yobimasu
          meaning: Don’t drink any more. I’m calling an ambulance and the police.
        - target: 一人にならず、ここにいてください。
          pronunciation: hitori ni narazu, koko ni ite kudasai
          audioText: ひとりにならず、ここにいてください。
          meaning: Stay here, and don’t be on your own.
