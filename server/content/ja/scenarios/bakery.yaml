note: >-
  Take a tray and tongs at the door, choose your own bread and carry it to the till; never put back what you have picked up. Cakes and
  traditional sweets are ordered at the counter and wrapped with care. Savoury buns often hide meat or fish, so ask about the filling.
sections:
  Arriving:
    tray:
      target: トレーとトングはどこですか？
      pronunciation: torē to tongu wa doko desu ka
      english: Where are the trays and tongs?
      responses:
        - target: 入口の横にございます。
          pronunciation: iriguchi no yoko ni gozaimasu
          meaning: Beside the entrance.
        - target: こちらでお取りします。
          pronunciation: kochira de otori shimasu
          meaning: We’ll pick things out for you.
    self-serve:
      target: 自分で取っていいですか？
      pronunciation: jibun de totte ii desu ka
      english: May I help myself?
      responses:
        - target: はい、トングでどうぞ。
          pronunciation: hai, tongu de dōzo
          meaning: Yes, with the tongs.
        - target: ケースの中はお声がけください。
          pronunciation: kēsu no naka wa okoegake kudasai
          meaning: Ask us for anything in the case.
    fresh-out:
      speakerRole: staff
      target: ただいま焼き上がりました。いかがですか？
      pronunciation: tadaima yakiagarimashita. ikaga desu ka
      english: These are just out of the oven. Would you like one?
      responses:
        - target: では、一つください。
          pronunciation: dewa, hitotsu kudasai
          meaning: I’ll have one, then.
        - target: 今日はやめておきます。
          pronunciation: kyō wa yamete okimasu
          meaning: Not today, thanks.
    warm:
      target: 焼きたてはどれですか？
      pronunciation: yakitate wa dore desu ka
      english: Which ones are freshly baked?
      responses:
        - target: 塩パンが出たばかりです。
          pronunciation: shiopan ga deta bakari desu
          meaning: The salted butter rolls have just come out.
        - target: 次は十一時に焼き上がります。
          pronunciation: tsugi wa jūichiji ni yakiagarimasu
          meaning: The next batch is at eleven.
    best-seller:
      target: 一番売れているパンはどれですか？
      pronunciation: ichiban urete iru pan wa dore desu ka
      english: Which bread sells best?
      responses:
        - target: クリームパンです。
          pronunciation: kurīmupan desu
          meaning: The custard bun.
        - target: 明太フランスですね。
          pronunciation: mentai furansu desu ne
          audioText: めんたいフランスですね。
          meaning: The baguette with spicy cod roe.
    ask-last-in-queue:
      intent: ask_last_in_queue
      target: 列の最後はどなたですか？
      pronunciation: retsu no saigo wa donata desu ka
      english: Who’s last in the queue?
      responses:
        - target: 私です。後ろへどうぞ。
          pronunciation: watashi desu. ushiro e dōzo
          meaning: I am. You’re after me.
        - target: 列は外まで続いていますよ。
          pronunciation: retsu wa soto made tsuzuite imasu yo
          meaning: The queue carries on outside.
  Bread:
    filling:
      intent: ask_filling
      target: 中に何が入っていますか？
      pronunciation: naka ni nani ga haitte imasu ka
      audioText: 中になにが入っていますか？
      english: What’s inside?
      responses:
        - target: あんことバターです。
          pronunciation: anko to batā desu
          meaning: Sweet bean paste and butter.
        - target: ハムとチーズです。
          pronunciation: hamu to chīzu desu
          meaning: Ham and cheese.
    savoury:
      target: 甘くないパンはありますか？
      pronunciation: amaku nai pan wa arimasu ka
      english: Is there any bread that isn’t sweet?
      responses:
        - target: お惣菜パンはこちらです。
          pronunciation: osōzai pan wa kochira desu
          meaning: The savoury buns are here.
        - target: バゲットはお砂糖なしです。
          pronunciation: bagetto wa osatō nashi desu
          meaning: The baguette has no sugar.
    curry-bun:
      target: カレーパンは辛いですか？
      pronunciation: karēpan wa karai desu ka
      audioText: カレーパンはからいですか？
      english: Is the curry bun spicy?
      responses:
        - target: 甘口なのでお子様も大丈夫です。
          pronunciation: amakuchi na node okosama mo daijōbu desu
          meaning: It’s mild enough for children.
        - target: けっこう辛いですよ。
          pronunciation: kekkō karai desu yo
          audioText: けっこうからいですよ。
          meaning: It’s quite hot.
    bean-paste:
      target: これはつぶあんですか、こしあんですか？
      pronunciation: kore wa tsubuan desu ka, koshian desu ka
      english: Is this bean paste chunky or smooth?
      responses:
        - target: つぶあんです。
          pronunciation: tsubuan desu
          meaning: Chunky.
        - target: なめらかなこしあんです。
          pronunciation: nameraka na koshian desu
          meaning: It’s the smooth kind.
    wholemeal:
      target: 全粒粉のパンはありますか？
      pronunciation: zenryūfun no pan wa arimasu ka
      audioText: ぜんりゅうふんのパンはありますか？
      english: Do you have wholemeal bread?
      responses:
        - target: 上の棚にございます。
          pronunciation: ue no tana ni gozaimasu
          meaning: On the top shelf.
        - target: ライ麦ならございます。
          pronunciation: raimugi nara gozaimasu
          meaning: We have rye instead.
    sandwich:
      intent: ask_sandwiches
      target: サンドイッチはどこにありますか？
      pronunciation: sandoitchi wa doko ni arimasu ka
      english: Where are the sandwiches?
      responses:
        - target: 冷蔵ケースの中です。
          pronunciation: reizō kēsu no naka desu
          meaning: In the chiller.
        - target: お昼前に並びます。
          pronunciation: ohiru mae ni narabimasu
          meaning: They go out just before noon.
    croissant:
      target: クロワッサンはもうないですか？
      pronunciation: kurowassan wa mō nai desu ka
      english: Are there no croissants left?
      responses:
        - target: あと十分で焼けます。
          pronunciation: ato juppun de yakemasu
          audioText: あとじゅっぷんで焼けます。
          meaning: More will be ready in ten minutes.
        - target: 今日の分は終わりました。
          pronunciation: kyō no bun wa owarimashita
          meaning: That’s all for today.
    no-meat:
      dietaryRestriction: vegetarian
      target: このパンに肉や魚、ラードは入っていますか？
      pronunciation: kono pan ni niku ya sakana, rādo wa haitte imasu ka
      english: Is there meat, fish or lard in this bread?
      responses:
        - target: どれも入っていません。
          pronunciation: dore mo haitte imasen
          meaning: It has none of those.
          suitability: unknown
        - target: 生地にラードを使っています。
          pronunciation: kiji ni rādo o tsukatte imasu
          audioText: きじにラードを使っています。
          meaning: There’s lard in the dough.
          suitability: unsuitable
        - target: すみません、分かりかねます。
          pronunciation: sumimasen, wakarikanemasu
          meaning: Sorry, I can’t tell you.
          suitability: unknown
  Ordering:
    order-bread-rolls:
      intent: order_bread_rolls
      target: ロールパンを{rolls}ください。
      pronunciation: rōrupan o {rolls} kudasai
      english: '{rolls}, please.'
      slots: {rolls: rolls}
      responses:
        - target: はい、お包みします。
          pronunciation: hai, otsutsumi shimasu
          meaning: Yes, I’ll wrap that for you.
        - target: 次の焼き上がりまで十分かかります。
          pronunciation: tsugi no yakiagari made juppun kakarimasu
          audioText: 次の焼き上がりまでじゅっぷんかかります。
          meaning: The next batch will be ten minutes.
    order-croissant:
      intent: order_croissant
      target: クロワッサンを一つください。
      pronunciation: kurowassan o hitotsu kudasai
      english: A croissant, please.
      responses:
        - target: ちょうど焼きたてです。
          pronunciation: chōdo yakitate desu
          meaning: They’re just out of the oven.
        - target: 本日は売り切れました。
          pronunciation: honjitsu wa urikiremashita
          meaning: They’ve sold out for today.
    loaf:
      intent: order_loaf
      target: 食パンを一斤ください。
      pronunciation: shokupan o ikkin kudasai
      audioText: 食パンをいっきんください。
      english: One white loaf, please.
      responses:
        - target: そのままでよろしいですか？
          pronunciation: sono mama de yoroshii desu ka
          meaning: Unsliced?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: 六枚切りにしてください。
              pronunciation: rokumaigiri ni shite kudasai
              audioText: ろくまい切りにしてください。
              english: Cut into six slices, please.
        - target: ご予約分で完売です。
          pronunciation: goyoyakubun de kanbai desu
          meaning: They’ve all been reserved.
    melon-pan:
      target: メロンパンを{melon_buns}ください。
      pronunciation: meron pan o {melon_buns} kudasai
      english: '{melon_buns}, please.'
      slots: {melon_buns: melon_buns}
      responses:
        - target: プレーンでよろしいですか？
          pronunciation: purēn de yoroshii desu ka
          meaning: The plain ones?
          answers:
            - target: はい、それで大丈夫です。
              pronunciation: hai, sore de daijōbu desu
              english: Yes, that’s fine.
            - target: チョコチップのをください。
              pronunciation: choko chippu no o kudasai
              english: The chocolate chip kind, please.
        - target: すみません、売り切れました。
          pronunciation: sumimasen, urikiremashita
          meaning: Sorry, they’ve sold out.
    half:
      target: バゲットは半分でも買えますか？
      pronunciation: bagetto wa hanbun de mo kaemasu ka
      english: Can I buy half a baguette?
      responses:
        - target: ハーフサイズがございます。
          pronunciation: hāfu saizu ga gozaimasu
          meaning: There’s a half size.
        - target: 一本からになります。
          pronunciation: ippon kara ni narimasu
          meaning: We only sell them whole.
    slices:
      speakerRole: staff
      target: 何枚切りになさいますか？
      pronunciation: nanmaigiri ni nasaimasu ka
      audioText: なんまいぎりになさいますか？
      english: How many slices shall I cut it into?
      responses:
        - target: 六枚切りでお願いします。
          pronunciation: rokumaigiri de onegai shimasu
          meaning: Six, please.
        - target: 切らなくて大丈夫です。
          pronunciation: kiranakute daijōbu desu
          meaning: No need to slice it.
    ask-slice-bread:
      intent: ask_slice_bread
      target: スライスしてもらえますか？
      pronunciation: suraisu shite moraemasu ka
      english: Could you slice it?
      responses:
        - target: 厚さはどうなさいますか？
          pronunciation: atsusa wa dō nasaimasu ka
          meaning: How thick would you like it?
          answers:
            - target: 薄めでお願いします。
              pronunciation: usume de onegai shimasu
              english: Thin, please.
            - target: 厚めでお願いします。
              pronunciation: atsume de onegai shimasu
              english: Thick, please.
        - target: まだ温かいので切れません。
          pronunciation: mada atatakai node kiremasen
          meaning: It’s still too warm to cut.
    finish-order:
      intent: finish_order
      target: 以上でお願いします。
      pronunciation: ijō de onegai shimasu
      english: That’s all, thank you.
      responses:
        - target: では、お会計いたします。
          pronunciation: de wa, okaikei itashimasu
          meaning: I’ll ring it up, then.
        - target: 袋はご利用ですか？
          pronunciation: fukuro wa goriyō desu ka
          meaning: Do you need a bag?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
  Cakes and sweets:
    shortcake:
      target: いちごのショートケーキをください。
      pronunciation: ichigo no shōtokēki o kudasai
      english: A strawberry cream sponge, please.
      responses:
        - target: カットですか、ホールですか？
          pronunciation: katto desu ka, hōru desu ka
          meaning: A slice or a whole cake?
          answers:
            - target: カットでお願いします。
              pronunciation: katto de onegai shimasu
              english: A slice, please.
            - target: ホールでお願いします。
              pronunciation: hōru de onegai shimasu
              english: A whole cake, please.
        - target: おいくつになさいますか？
          pronunciation: oikutsu ni nasaimasu ka
          meaning: How many would you like?
          answers:
            - target: 一つでいいです。
              pronunciation: hitotsu de ii desu
              english: Just one.
            - target: '{count}お願いします。'
              pronunciation: '{count} onegai shimasu'
              english: '{count}, please.'
              slots: {count: count}
    seasonal:
      target: 季節限定のお菓子はありますか？
      pronunciation: kisetsu gentei no okashi wa arimasu ka
      english: Do you have any seasonal sweets?
      responses:
        - target: 今は桜餅がございます。
          pronunciation: ima wa sakuramochi ga gozaimasu
          meaning: We have cherry-leaf rice cakes now.
        - target: 栗のお菓子は来週からです。
          pronunciation: kuri no okashi wa raishū kara desu
          meaning: The chestnut sweets start next week.
    single:
      target: 一個からでも買えますか？
      pronunciation: ikko kara de mo kaemasu ka
      english: Can I buy just one?
      responses:
        - target: はい、ばら売りもしています。
          pronunciation: hai, barauri mo shite imasu
          meaning: Yes, we sell them singly.
        - target: 五個入りからです。
          pronunciation: goko iri kara desu
          meaning: The smallest pack has five.
    alcohol:
      dietaryRestriction: alcohol
      target: このケーキに洋酒は使っていますか？
      pronunciation: kono kēki ni yōshu wa tsukatte imasu ka
      english: Is there any liqueur in this cake?
      responses:
        - target: ラム酒が少し入っています。
          pronunciation: ramushu ga sukoshi haitte imasu
          meaning: It has a little rum.
          suitability: unsuitable
        - target: お酒は使っておりません。
          pronunciation: osake wa tsukatte orimasen
          meaning: We use no alcohol in it.
          suitability: unknown
    keeps:
      answerInput: number
      target: どのくらい日持ちしますか？
      pronunciation: dono kurai himochi shimasu ka
      english: How long does it keep?
      responses:
        - target: 本日中にお召し上がりください。
          pronunciation: honjitsuchū ni omeshiagari kudasai
          meaning: Please eat it today.
        - target: 常温で一週間です。
          pronunciation: jōon de isshūkan desu
          meaning: A week at room temperature.
    fridge:
      target: 冷蔵庫に入れたほうがいいですか？
      pronunciation: reizōko ni ireta hō ga ii desu ka
      english: Should I keep it in the fridge?
      responses:
        - target: はい、要冷蔵です。
          pronunciation: hai, yōreizō desu
          meaning: Yes, it must be chilled.
        - target: 固くなるので常温でどうぞ。
          pronunciation: kataku naru node jōon de dōzo
          meaning: It would harden, so keep it out.
    assortment:
      target: 詰め合わせにしてもらえますか？
      pronunciation: tsumeawase ni shite moraemasu ka
      english: Could you make up a selection box?
      responses:
        - target: ご予算はおいくらですか？
          pronunciation: goyosan wa oikura desu ka
          meaning: What’s your budget?
          answers:
            - target: '{yen}くらいです。'
              pronunciation: '{yen} kurai desu'
              english: About {yen}.
              slots: {yen: small_yen}
            - target: まだ決めていません。
              pronunciation: mada kimete imasen
              english: I haven’t decided yet.
        - target: 箱代が別にかかります。
          pronunciation: hakodai ga betsu ni kakarimasu
          meaning: The box costs extra.
    candles:
      target: 誕生日のろうそくを付けてください。
      pronunciation: tanjōbi no rōsoku o tsukete kudasai
      english: Please add birthday candles.
      responses:
        - target: 何本お付けしますか？
          pronunciation: nanbon otsuke shimasu ka
          audioText: なんぼんお付けしますか？
          meaning: How many?
          answers:
            - target: 一本でいいです。
              pronunciation: ippon de ii desu
              audioText: いっぽんでいいです。
              english: Just one.
            - target: '{child_age}の誕生日です。'
              pronunciation: '{child_age} no tanjōbi desu'
              english: It’s for a child turning {child_age}.
              slots: {child_age: child_age=5}
        - target: プレートにお名前も書けますよ。
          pronunciation: purēto ni onamae mo kakemasu yo
          meaning: We can write a name on a plaque too.
    taste:
      target: 試食はできますか？
      pronunciation: shishoku wa dekimasu ka
      english: May I try some?
      responses:
        - target: こちらをどうぞ。
          pronunciation: kochira o dōzo
          meaning: Have one of these.
        - target: 試食はご用意がございません。
          pronunciation: shishoku wa goyōi ga gozaimasen
          meaning: We don’t have samples.
    order-cake-slice:
      intent: order_cake_slice
      target: そのケーキを一切れください。
      pronunciation: sono kēki o hitokire kudasai
      audioText: そのケーキをひときれください。
      english: A slice of that cake, please.
      responses:
        - target: お持ち帰りですか？
          pronunciation: omochikaeri desu ka
          meaning: Is it to take away?
          answers:
            - target: はい、そうです。
              pronunciation: hai, sō desu
              english: Yes, that’s right.
            - target: ここで食べます。
              pronunciation: koko de tabemasu
              english: I’ll eat it here.
        - target: こちらはホールのみです。
          pronunciation: kochira wa hōru nomi desu
          meaning: This one is only sold whole.
  At the till:
    gift:
      speakerRole: staff
      target: ご自宅用ですか？
      pronunciation: gojitakuyō desu ka
      english: Is it for yourself?
      responses:
        - target: はい、自分用です。
          pronunciation: hai, jibun’yō desu
          meaning: Yes, it’s for me.
        - target: 贈り物なので包んでください。
          pronunciation: okurimono na node tsutsunde kudasai
          meaning: It’s a gift, so please wrap it.
    carry-time:
      speakerRole: staff
      target: お持ち歩きのお時間はどのくらいですか？
      pronunciation: omochiaruki no ojikan wa dono kurai desu ka
      english: How long will you be carrying it?
      responses:
        - target: 三十分くらいです。
          pronunciation: sanjuppun kurai desu
          audioText: さんじゅっぷんくらいです。
          meaning: About thirty minutes.
        - target: 二時間ほどです。
          pronunciation: nijikan hodo desu
          meaning: About two hours.
    together:
      speakerRole: staff
      target: 同じ袋にお入れしてもよろしいですか？
      pronunciation: onaji fukuro ni oire shite mo yoroshii desu ka
      english: May I put them in the same bag?
      responses:
        - target: 一緒で大丈夫です。
          pronunciation: issho de daijōbu desu
          meaning: Together is fine.
        - target: 分けてください。
          pronunciation: wakete kudasai
          meaning: Separately, please.
    carrier:
      speakerRole: staff
      target: 手提げ袋は有料ですが、お付けしますか？
      pronunciation: tesagebukuro wa yūryō desu ga, otsuke shimasu ka
      english: There’s a charge for a carrier bag. Do you want one?
      responses:
        - target: 一枚ください。
          pronunciation: ichimai kudasai
          meaning: One, please.
        - target: 袋は持っています。
          pronunciation: fukuro wa motte imasu
          meaning: I have a bag.
    ice-pack:
      target: 保冷剤を入れてもらえますか？
      pronunciation: horeizai o irete moraemasu ka
      english: Could you put in an ice pack?
      responses:
        - target: 二つお入れしますね。
          pronunciation: futatsu oire shimasu ne
          meaning: I’ll put in two.
        - target: 保冷バッグは別売りです。
          pronunciation: horei baggu wa betsuuri desu
          meaning: Cool bags are sold separately.
    heat:
      intent: ask_heat_up
      target: このパンを温めてもらえますか？
      pronunciation: kono pan o atatamete moraemasu ka
      english: Could you warm this bread?
      responses:
        - target: 二、三分お待ちください。
          pronunciation: ni, sanpun omachi kudasai
          audioText: 二、さんぷんお待ちください。
          meaning: It’ll be two or three minutes.
        - target: あちらのトースターをお使いください。
          pronunciation: achira no tōsutā o otsukai kudasai
          meaning: Please use the toaster over there.
    cut:
      target: 半分に切ってください。
      pronunciation: hanbun ni kitte kudasai
      english: Please cut it in half.
      responses:
        - target: 別々にお包みしますか？
          pronunciation: betsubetsu ni otsutsumi shimasu ka
          meaning: Shall I wrap the halves separately?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 一緒で大丈夫です。
              pronunciation: issho de daijōbu desu
              english: Together is fine.
        - target: 焼きたては切れないんです。
          pronunciation: yakitate wa kirenai n desu
          meaning: We can’t cut it while it’s hot.
    eat-here:
      target: 買ったパンをここで食べられますか？
      pronunciation: katta pan o koko de taberaremasu ka
      english: Can I eat my bread here?
      responses:
        - target: 二階にお席がございます。
          pronunciation: nikai ni oseki ga gozaimasu
          meaning: There are seats upstairs.
        - target: お持ち帰り専門です。
          pronunciation: omochikaeri senmon desu
          meaning: We’re takeaway only.
    wipes:
      target: お手拭きをもらえますか？
      pronunciation: otefuki o moraemasu ka
      english: Could I have a hand wipe?
      responses:
        - target: 袋に入れておきますね。
          pronunciation: fukuro ni irete okimasu ne
          meaning: I’ll put one in the bag.
        - target: レジの横からどうぞ。
          pronunciation: reji no yoko kara dōzo
          meaning: Take one from beside the till.
    big-note:
      target: 一万円札でもいいですか？
      pronunciation: ichiman en satsu de mo ii desu ka
      english: Is a ten-thousand-yen note all right?
      responses:
        - target: はい、機械に入れてください。
          pronunciation: hai, kikai ni irete kudasai
          meaning: Yes, put it in the machine.
        - target: 細かいのはございませんか？
          pronunciation: komakai no wa gozaimasen ka
          meaning: Do you have anything smaller?
          answers:
            - target: これしかありません。
              pronunciation: kore shika arimasen
              english: This is all I have.
            - target: カードでお願いします。
              pronunciation: kādo de onegai shimasu
              english: By card, please.
    reserve:
      target: 明日の分を取り置きできますか？
      pronunciation: ashita no bun o torioki dekimasu ka
      english: Can you put some aside for tomorrow?
      responses:
        - target: 何時にいらっしゃいますか？
          pronunciation: nanji ni irasshaimasu ka
          audioText: なんじにいらっしゃいますか？
          meaning: What time will you come?
          answers:
            - target: '{time}頃に来ます。'
              pronunciation: '{time} goro ni kimasu'
              audioText: '{time}ごろに来ます。'
              english: I’ll come at about {time}.
              slots: {time: time=10:00}
            - target: 開店の時間に来ます。
              pronunciation: kaiten no jikan ni kimasu
              english: I’ll come when you open.
        - target: 明日は定休日です。
          pronunciation: ashita wa teikyūbi desu
          meaning: We’re closed tomorrow.
    opens:
      answerInput: time
      target: 朝は何時から開いていますか？
      pronunciation: asa wa nanji kara aite imasu ka
      audioText: 朝はなんじからあいていますか？
      english: What time do you open in the morning?
      responses:
        - target: 七時からです。
          pronunciation: shichiji kara desu
          audioText: しちじからです。
          meaning: From seven.
        - target: 八時ですが、品がそろうのは十時頃です。
          pronunciation: hachiji desu ga, shina ga sorou no wa jūji goro desu
          audioText: 八時ですが、しながそろうのは十時頃です。
          meaning: Eight, but the full range is out at about ten.
  Problems:
    dropped:
      target: パンを床に落としてしまいました。
      pronunciation: pan o yuka ni otoshite shimaimashita
      english: I’ve dropped a bun on the floor.
      responses:
        - target: お代は結構ですよ。
          pronunciation: odai wa kekkō desu yo
          meaning: There’s no need to pay for it.
        - target: 新しいのをお取りください。
          pronunciation: atarashii no o otori kudasai
          meaning: Please take a fresh one.
    one-short:
      target: 商品が一つ足りません。
      pronunciation: shōhin ga hitotsu tarimasen
      english: One item is missing.
      responses:
        - target: 申し訳ございません。こちらですね。
          pronunciation: mōshiwake gozaimasen. kochira desu ne
          audioText: もうしわけございません。こちらですね。
          meaning: I’m very sorry. It’s this one.
        - target: レシートを拝見します。
          pronunciation: reshīto o haiken shimasu
          meaning: Let me see the receipt.
