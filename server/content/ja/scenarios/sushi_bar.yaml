note: >-
  At a counter, order a couple of pieces at a time or say “omakase” to leave it to the chef, and agree a budget first. Eat each piece
  straight away, in one bite, with fingers or chopsticks, dipping the fish rather than the rice. Avoid strong perfume, and keep phones and
  watches off the wood.
sections:
  Sitting down:
    counter:
      isKeyPhrase: true
      target: 板前さんの前に座れますか？
      pronunciation: itamae-san no mae ni suwaremasu ka
      english: Can I sit in front of the chef?
      responses:
        - target: こちらへどうぞ。
          pronunciation: kochira e dōzo
          meaning: Come and sit here.
        - target: カウンターはご予約のみです。
          pronunciation: kauntā wa goyoyaku nomi desu
          meaning: The counter is by booking only.
    omakase:
      speakerRole: staff
      target: おまかせにしますか、お好みにしますか？
      pronunciation: omakase ni shimasu ka, okonomi ni shimasu ka
      english: Chef’s choice, or will you order piece by piece?
      responses:
        - target: おまかせでお願いします。
          pronunciation: omakase de onegai shimasu
          meaning: Chef’s choice, please.
        - target: 自分で選びます。
          pronunciation: jibun de erabimasu
          meaning: I’ll choose for myself.
    budget:
      isKeyPhrase: true
      target: 一人{yen}くらいで握ってもらえますか？
      pronunciation: hitori {yen} kurai de nigitte moraemasu ka
      audioText: ひとり{yen}くらいで握ってもらえますか？
      english: Could you keep it to about {yen} each?
      slots: {yen: budget_yen=10000}
      responses:
        - target: はい、ご予算に合わせてお出しします。
          pronunciation: hai, goyosan ni awasete odashi shimasu
          meaning: Yes, I’ll keep to your budget.
        - target: すみません、そのご予算では難しいです。
          pronunciation: sumimasen, sono goyosan de wa muzukashii desu
          meaning: Sorry, that budget would be difficult.
    dislikes:
      speakerRole: staff
      target: 苦手なネタはありますか？
      pronunciation: nigate na neta wa arimasu ka
      english: Is there any topping you don’t like?
      responses:
        - target: うにが苦手です。
          pronunciation: uni ga nigate desu
          meaning: I don’t like sea urchin.
        - target: 何でも食べてみたいです。
          pronunciation: nan de mo tabete mitai desu
          audioText: なんでも食べてみたいです。
          meaning: I’d like to try everything.
    wasabi:
      speakerRole: staff
      target: わさびは大丈夫ですか？
      pronunciation: wasabi wa daijōbu desu ka
      english: Are you all right with wasabi?
      responses:
        - target: はい、入れてください。
          pronunciation: hai, irete kudasai
          meaning: Yes, put it in.
        - target: さび抜きでお願いします。
          pronunciation: sabinuki de onegai shimasu
          meaning: No wasabi, please.
  Ordering:
    today:
      isKeyPhrase: true
      isWidgetEligible: true
      target: 今日のおすすめのネタは何ですか？
      pronunciation: kyō no osusume no neta wa nan desu ka
      audioText: 今日のおすすめのネタはなんですか？
      english: Which fish is best today?
      responses:
        - target: いいあじが入っていますよ。
          pronunciation: ii aji ga haitte imasu yo
          meaning: We’ve some good horse mackerel in.
        - target: ぶりに脂がのっています。
          pronunciation: buri ni abura ga notte imasu
          meaning: The yellowtail is lovely and rich.
    tuna:
      isKeyPhrase: true
      isWidgetEligible: true
      target: 中トロを二貫ください。
      pronunciation: chūtoro o nikan kudasai
      audioText: ちゅうトロをにかんください。
      english: Two pieces of medium-fatty tuna, please.
      responses:
        - target: はい、中トロ二貫。
          pronunciation: hai, chūtoro nikan
          audioText: はい、ちゅうトロにかん。
          meaning: Two medium-fatty tuna, coming up.
        - target: 今日は赤身だけなんです。
          pronunciation: kyō wa akami dake nan desu
          meaning: There’s only lean tuna today.
    one-piece:
      target: 一貫ずつ頼めますか？
      pronunciation: ikkan zutsu tanomemasu ka
      audioText: いっかんずつ頼めますか？
      english: Can I order single pieces?
      responses:
        - target: 一貫から握りますよ。
          pronunciation: ikkan kara nigirimasu yo
          audioText: いっかんから握りますよ。
          meaning: Yes, I’ll make just one.
        - target: 一皿二貫になります。
          pronunciation: hitosara nikan ni narimasu
          audioText: ひとさらにかんになります。
          meaning: They come two to a plate.
    market-price:
      answerInput: price
      target: 時価のものは、今日はいくらですか？
      pronunciation: jika no mono wa, kyō wa ikura desu ka
      english: How much are the market-price items today?
      responses:
        - target: うには一貫千二百円です。
          pronunciation: uni wa ikkan sen nihyaku en desu
          audioText: うにはいっかん千二百円です。
          meaning: Sea urchin is 1,200 yen a piece.
        - target: あちらの板に書いてあります。
          pronunciation: achira no ita ni kaite arimasu
          meaning: They’re on that board.
    less-rice:
      target: シャリを小さめにしてください。
      pronunciation: shari o chiisame ni shite kudasai
      english: Please make the rice smaller.
      responses:
        - target: このくらいでどうですか？
          pronunciation: kono kurai de dō desu ka
          meaning: How about this size?
          answers:
            - target: ちょうどいいです。
              pronunciation: chōdo ii desu
              english: That’s just right.
            - target: もう少し小さくしてください。
              pronunciation: mō sukoshi chiisaku shite kudasai
              english: A little smaller, please.
        - target: 次から小さくしますね。
          pronunciation: tsugi kara chiisaku shimasu ne
          meaning: I’ll do that from the next one.
    cooked:
      isKeyPhrase: true
      target: 生ではないネタはありますか？
      pronunciation: nama de wa nai neta wa arimasu ka
      audioText: なまではないネタはありますか？
      english: Are any toppings not raw?
      responses:
        - target: 穴子、玉子、蒸しえびがあります。
          pronunciation: anago, tamago, mushiebi ga arimasu
          meaning: Conger eel, omelette and steamed prawn.
        - target: かっぱ巻きもできますよ。
          pronunciation: kappamaki mo dekimasu yo
          meaning: I can do cucumber rolls too.
    seared:
      target: サーモンをあぶってもらえますか？
      pronunciation: sāmon o abutte moraemasu ka
      english: Could you sear the salmon?
      responses:
        - target: 塩とレモンでお出しします。
          pronunciation: shio to remon de odashi shimasu
          meaning: I’ll serve it with salt and lemon.
        - target: うちはサーモンを置いてないんです。
          pronunciation: uchi wa sāmon o oite nai n desu
          meaning: We don’t keep salmon here.
    roll:
      target: 締めに鉄火巻きをお願いします。
      pronunciation: shime ni tekkamaki o onegai shimasu
      english: A tuna roll to finish, please.
      responses:
        - target: 手巻きにしますか？
          pronunciation: temaki ni shimasu ka
          meaning: As a hand roll?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: 細巻きでお願いします。
              pronunciation: hosomaki de onegai shimasu
              english: As a thin roll, please.
        - target: お椀もお付けしますか？
          pronunciation: owan mo otsuke shimasu ka
          meaning: Would you like soup with it?
          answers:
            - target: はい、お願いします。
              pronunciation: hai, onegai shimasu
              english: Yes, please.
            - target: いいえ、結構です。
              pronunciation: iie, kekkō desu
              english: No, thank you.
    belt:
      target: 回っているお皿は取っていいですか？
      pronunciation: mawatte iru osara wa totte ii desu ka
      english: May I take the plates going round?
      responses:
        - target: どうぞ。取ったお皿は戻さないでください。
          pronunciation: dōzo. totta osara wa modosanaide kudasai
          meaning: Yes, but don’t put them back.
        - target: 台に載っているのは注文品です。
          pronunciation: dai ni notte iru no wa chūmonhin desu
          meaning: The ones on stands are other people’s orders.
  Eating and paying:
    which-fish:
      target: 今のは何という魚ですか？
      pronunciation: ima no wa nan to iu sakana desu ka
      audioText: 今のはなんという魚ですか？
      english: What fish was that?
      responses:
        - target: ひらめです。
          pronunciation: hirame desu
          meaning: Flounder.
        - target: こはだです。酢で締めてあります。
          pronunciation: kohada desu. su de shimete arimasu
          meaning: Gizzard shad, cured in vinegar.
    soy:
      target: これは醤油をつけますか？
      pronunciation: kore wa shōyu o tsukemasu ka
      english: Should I dip this in soy sauce?
      responses:
        - target: 味が付いているので、そのままどうぞ。
          pronunciation: aji ga tsuite iru node, sono mama dōzo
          meaning: It’s seasoned, so eat it as it is.
        - target: ネタに少しだけつけてください。
          pronunciation: neta ni sukoshi dake tsukete kudasai
          meaning: Just a little, on the fish.
    hands:
      target: 手で食べてもいいですか？
      pronunciation: te de tabete mo ii desu ka
      english: May I eat with my fingers?
      responses:
        - target: そのほうが崩れませんよ。
          pronunciation: sono hō ga kuzuremasen yo
          meaning: It holds together better that way.
        - target: 指はこの布で拭いてください。
          pronunciation: yubi wa kono nuno de fuite kudasai
          meaning: Wipe your fingers on this cloth.
    ginger:
      isWidgetEligible: true
      target: ガリをもう少しください。
      pronunciation: gari o mō sukoshi kudasai
      english: A little more pickled ginger, please.
      responses:
        - target: こちらに置きますね。
          pronunciation: kochira ni okimasu ne
          meaning: I’ll put it here.
        - target: その箱からご自由にどうぞ。
          pronunciation: sono hako kara gojiyū ni dōzo
          meaning: Help yourself from that box.
    photo:
      target: お寿司の写真を撮ってもいいですか？
      pronunciation: osushi no shashin o totte mo ii desu ka
      english: May I photograph the sushi?
      responses:
        - target: どうぞ。乾く前に召し上がってください。
          pronunciation: dōzo. kawaku mae ni meshiagatte kudasai
          meaning: Yes, but eat it before it dries.
        - target: 撮影はご遠慮いただいています。
          pronunciation: satsuei wa goenryo itadaite imasu
          meaning: We ask guests not to.
    course-ends:
      speakerRole: staff
      target: これで一通りですが、追加はいかがですか？
      pronunciation: kore de hitotōri desu ga, tsuika wa ikaga desu ka
      audioText: これでひととおりですが、追加はいかがですか？
      english: That completes the course. Anything more?
      responses:
        - target: さっきのをもう一つください。
          pronunciation: sakki no o mō hitotsu kudasai
          meaning: One more of that last one, please.
        - target: おなかいっぱいです。お茶をください。
          pronunciation: onaka ippai desu. ocha o kudasai
          meaning: I’m full. Some tea, please.
    count-plates:
      target: お皿を数えてもらえますか？
      pronunciation: osara o kazoete moraemasu ka
      english: Could you count our plates?
      responses:
        - target: 十二皿ですね。この札をレジへどうぞ。
          pronunciation: jūnisara desu ne. kono fuda o reji e dōzo
          audioText: 十二皿ですね。このふだをレジへどうぞ。
          meaning: Twelve plates. Take this tag to the till.
        - target: 自動で計算されています。
          pronunciation: jidō de keisan sarete imasu
          meaning: It’s been added up automatically.
