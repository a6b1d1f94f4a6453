note: >-
  An izakaya is a pub where everyone eats: order drinks first, then small dishes to share as you go. The little starter that arrives unasked
  is the otōshi and serves as the seat charge. Wait for “kanpai” before drinking, and pour for others rather than yourself.
sections:
  Sitting down:
    time-limit:
      speakerRole: staff
      target: お席は二時間制ですが、よろしいですか？
      pronunciation: oseki wa nijikansei desu ga, yoroshii desu ka
      english: Tables are limited to two hours. Is that all right?
      responses:
        - target: はい、大丈夫です。
          pronunciation: hai, daijōbu desu
          meaning: Yes, that’s fine.
        - target: 何時までいられますか？
          pronunciation: nanji made iraremasu ka
          audioText: なんじまでいられますか？
          meaning: Until what time can we stay?
    children:
      target: 子ども連れでも大丈夫ですか？
      pronunciation: kodomozure de mo daijōbu desu ka
      english: Is it all right to bring children?
      responses:
        - target: お座敷へどうぞ。
          pronunciation: ozashiki e dōzo
          meaning: Yes, take the tatami area.
        - target: 喫煙できる店なので、二十歳未満は入れません。
          pronunciation: kitsuen dekiru mise na node, hatachi miman wa hairemasen
          audioText: 喫煙できる店なので、ハタチ未満はハイレません。
          meaning: We allow smoking, so under-twenties can’t come in.
    drinks-first:
      speakerRole: staff
      target: 先にお飲み物を伺います。
      pronunciation: saki ni onomimono o ukagaimasu
      english: I’ll take your drinks order first.
      responses:
        - target: とりあえず生を二つください。
          pronunciation: toriaezu nama o futatsu kudasai
          audioText: とりあえずなまを二つください。
          meaning: Two draught beers to start, please.
        - target: ウーロン茶をお願いします。
          pronunciation: ūroncha o onegai shimasu
          meaning: Oolong tea, please.
    otoshi:
      speakerRole: staff
      target: こちら、お通しです。
      pronunciation: kochira, otōshi desu
      english: Here’s your house starter.
      responses:
        - target: これはいくらですか？
          pronunciation: kore wa ikura desu ka
          meaning: How much is it?
        - target: 何が入っていますか？
          pronunciation: nani ga haitte imasu ka
          audioText: なにが入っていますか？
          meaning: What’s in it?
    qr-order:
      target: スマホではなく、直接注文してもいいですか？
      pronunciation: sumaho de wa naku, chokusetsu chūmon shite mo ii desu ka
      english: Can I order from you instead of by phone?
      responses:
        - target: はい、伺います。
          pronunciation: hai, ukagaimasu
          meaning: Yes, go ahead.
        - target: 決まったらボタンで呼んでください。
          pronunciation: kimattara botan de yonde kudasai
          meaning: Press the bell when you’ve decided.
  Drinks:
    all-you-can-drink:
      isKeyPhrase: true
      target: 飲み放題はありますか？
      pronunciation: nomihōdai wa arimasu ka
      english: Is there an all-you-can-drink deal?
      responses:
        - target: 九十分で千八百円です。
          pronunciation: kyūjuppun de sen happyaku en desu
          audioText: きゅうじゅっぷんで千八百円です。
          meaning: It’s 1,800 yen for ninety minutes.
        - target: はい、全員でのご注文になります。
          pronunciation: hai, zen’in de no gochūmon ni narimasu
          meaning: Yes, but the whole table has to take it.
    sake:
      isKeyPhrase: true
      target: 辛口の地酒を一合ください。
      pronunciation: karakuchi no jizake o ichigō kudasai
      audioText: からくちの地酒をいちごうください。
      english: A small flask of dry local sake, please.
      responses:
        - target: おちょこはいくつお持ちしますか？
          pronunciation: ochoko wa ikutsu omochi shimasu ka
          meaning: How many cups?
          answers:
            - target: 一つでいいです。
              pronunciation: hitotsu de ii desu
              english: Just one.
            - target: '{count}お願いします。'
              pronunciation: '{count} onegai shimasu'
              english: '{count}, please.'
              slots: {count: count}
        - target: 冷やしたものでよろしいですか？
          pronunciation: hiyashita mono de yoroshii desu ka
          meaning: Is chilled all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 熱燗でお願いします。
              pronunciation: atsukan de onegai shimasu
              audioText: あつかんでお願いします。
              english: Hot, please.
    hot-sake:
      target: 熱燗にできますか？
      pronunciation: atsukan ni dekimasu ka
      audioText: あつかんにできますか？
      english: Can you serve it hot?
      responses:
        - target: はい、少しお待ちください。
          pronunciation: hai, sukoshi omachi kudasai
          meaning: Yes, it’ll take a moment.
        - target: これは冷酒がおすすめです。
          pronunciation: kore wa reishu ga osusume desu
          audioText: これはレイシュがおすすめです。
          meaning: This one is best chilled.
    shochu:
      target: 芋焼酎をお湯割りでください。
      pronunciation: imojōchū o oyuwari de kudasai
      audioText: いもじょうちゅうをお湯割りでください。
      english: Sweet-potato shōchū with hot water, please.
      responses:
        - target: 梅干しは入れますか？
          pronunciation: umeboshi wa iremasu ka
          meaning: With a pickled plum?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
        - target: 麦しかないですが、いいですか？
          pronunciation: mugi shika nai desu ga, ii desu ka
          meaning: We only have barley. Is that all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: では、やめておきます。
              pronunciation: de wa, yamete okimasu
              english: I’ll leave it, then.
    sour:
      target: レモンサワーのおかわりをください。
      pronunciation: remon sawā no okawari o kudasai
      english: Another lemon sour, please.
      responses:
        - target: 空いたグラスをお下げします。
          pronunciation: aita gurasu o osage shimasu
          audioText: あいたグラスをお下げします。
          meaning: I’ll take the empty glass.
        - target: はい、喜んで！
          pronunciation: hai, yorokonde
          meaning: With pleasure!
    not-drinking:
      target: お酒は飲めませんが、いいですか？
      pronunciation: osake wa nomemasen ga, ii desu ka
      english: I don’t drink alcohol. Is that all right?
      responses:
        - target: ソフトドリンクを一杯お願いします。
          pronunciation: sofuto dorinku o ippai onegai shimasu
          meaning: Just order a soft drink.
        - target: ノンアルコールビールもありますよ。
          pronunciation: non’arukōru bīru mo arimasu yo
          meaning: We have alcohol-free beer too.
  Food:
    quick:
      isKeyPhrase: true
      isWidgetEligible: true
      target: すぐ出るおつまみは何ですか？
      pronunciation: sugu deru otsumami wa nan desu ka
      audioText: すぐ出るおつまみはなんですか？
      english: Which snacks come straight away?
      responses:
        - target: 枝豆と冷ややっこです。
          pronunciation: edamame to hiyayakko desu
          meaning: Edamame and chilled tofu.
        - target: ポテトサラダが早いですよ。
          pronunciation: poteto sarada ga hayai desu yo
          meaning: The potato salad is quick.
    board:
      target: 壁のメニューを読んでもらえますか？
      pronunciation: kabe no menyū o yonde moraemasu ka
      english: Could you read me the menu on the wall?
      responses:
        - target: 右から、もつ煮、焼きなす、ほっけです。
          pronunciation: migi kara, motsuni, yakinasu, hokke desu
          meaning: From the right, tripe stew, grilled aubergine and Atka mackerel.
        - target: 人気のものを三つ選びましょうか？
          pronunciation: ninki no mono o mittsu erabimashō ka
          audioText: にんきのものを三つ選びましょうか？
          meaning: Shall I pick three favourites for you?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 自分で選びます。
              pronunciation: jibun de erabimasu
              english: I’ll choose for myself.
    yakitori:
      isKeyPhrase: true
      isWidgetEligible: true
      target: 焼き鳥の盛り合わせをください。
      pronunciation: yakitori no moriawase o kudasai
      english: A mixed plate of chicken skewers, please.
      responses:
        - target: 五本でよろしいですか？
          pronunciation: gohon de yoroshii desu ka
          meaning: Is five skewers all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 十本でお願いします。
              pronunciation: juppon de onegai shimasu
              audioText: じゅっぽんでお願いします。
              english: Ten, please.
        - target: レバーも入りますが、大丈夫ですか？
          pronunciation: rebā mo hairimasu ga, daijōbu desu ka
          meaning: It includes liver. Is that all right?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 内臓は抜いてください。
              pronunciation: naizō wa nuite kudasai
              english: No offal, please.
    salt-or-sauce:
      speakerRole: staff
      target: 塩とたれ、どちらにしますか？
      pronunciation: shio to tare, dochira ni shimasu ka
      english: Salt or sweet soy glaze?
      responses:
        - target: 塩でお願いします。
          pronunciation: shio de onegai shimasu
          meaning: Salt, please.
        - target: 半分ずつにしてください。
          pronunciation: hanbun zutsu ni shite kudasai
          meaning: Half and half, please.
    offal:
      target: 内臓ではない串はどれですか？
      pronunciation: naizō de wa nai kushi wa dore desu ka
      english: Which skewers aren’t offal?
      responses:
        - target: もも、ねぎま、手羽先です。
          pronunciation: momo, negima, tebasaki desu
          meaning: Thigh, chicken with leek, and wing.
        - target: 野菜の串もありますよ。
          pronunciation: yasai no kushi mo arimasu yo
          meaning: We have vegetable skewers too.
    sashimi:
      isWidgetEligible: true
      target: 刺身の盛り合わせを二人前ください。
      pronunciation: sashimi no moriawase o nininmae kudasai
      audioText: 刺身の盛り合わせをににんまえください。
      english: A sashimi platter for two, please.
      responses:
        - target: 三点盛りと五点盛りがあります。
          pronunciation: santenmori to gotenmori ga arimasu
          audioText: さんてんもりとごてんもりがあります。
          meaning: With three kinds of fish or five?
          answers:
            - target: 三点盛りでお願いします。
              pronunciation: santenmori de onegai shimasu
              audioText: さんてんもりでお願いします。
              english: Three kinds, please.
            - target: 五点盛りでお願いします。
              pronunciation: gotenmori de onegai shimasu
              audioText: ごてんもりでお願いします。
              english: Five kinds, please.
        - target: 今日はもう終わってしまいました。
          pronunciation: kyō wa mō owatte shimaimashita
          meaning: It’s all gone for today.
    portion:
      answerInput: number
      target: 唐揚げは一皿に何個ですか？
      pronunciation: karaage wa hitosara ni nanko desu ka
      audioText: からあげはひとさらになんこですか？
      english: How many pieces of fried chicken come on a plate?
      responses:
        - target: 五個です。
          pronunciation: goko desu
          meaning: Five.
        - target: 人数に合わせられますよ。
          pronunciation: ninzū ni awaseraremasu yo
          meaning: We can match it to your group.
    finish:
      target: 締めにいいご飯ものはありますか？
      pronunciation: shime ni ii gohanmono wa arimasu ka
      english: Is there a rice dish to finish with?
      responses:
        - target: お茶漬けが人気です。
          pronunciation: ochazuke ga ninki desu
          audioText: お茶漬けがにんきです。
          meaning: Rice with tea poured over is popular.
        - target: 焼きおにぎりは少し時間がかかります。
          pronunciation: yakionigiri wa sukoshi jikan ga kakarimasu
          meaning: Grilled rice balls take a little while.
  Leaving:
    last-orders:
      speakerRole: staff
      target: ラストオーダーですが、ご注文はございますか？
      pronunciation: rasuto ōdā desu ga, gochūmon wa gozaimasu ka
      english: It’s last orders. Would you like anything?
      responses:
        - target: お水を人数分ください。
          pronunciation: omizu o ninzūbun kudasai
          meaning: Water for everyone, please.
        - target: もう大丈夫です。お会計をお願いします。
          pronunciation: mō daijōbu desu. okaikei o onegai shimasu
          meaning: We’re fine. The bill, please.
    split:
      isKeyPhrase: true
      answerInput: price
      target: 割り勘だと一人いくらですか？
      pronunciation: warikan da to hitori ikura desu ka
      audioText: 割り勘だとひとりいくらですか？
      english: How much each if we split it evenly?
      responses:
        - target: お一人三千四百円です。
          pronunciation: ohitori sanzen yonhyaku en desu
          audioText: おひとり三千四百円です。
          meaning: 3,400 yen each.
        - target: 四千円ずつですが、カードは一枚でお願いします。
          pronunciation: yonsen en zutsu desu ga, kādo wa ichimai de onegai shimasu
          meaning: Four thousand each, but on one card, please.
