healthTitle:
  target: 医療情報
  pronunciation: iryō jōhō
  english: Medical information
addressTitle:
  target: 住所
  pronunciation: jūsho
  english: Address
precaution:
  target: きれいに洗った鍋、まな板、調理器具を使ってください。
  pronunciation: kirei ni aratta nabe, manaita, chōri kigu o tsukatte kudasai
  english: Please use freshly washed pans, boards and utensils.
groups:
  allergy:
    title:
      target: 重度の食物アレルギー
      pronunciation: jūdo no shokumotsu arerugī
      english: Severe food allergy
    statements:
      self:
        target: 私には重度のアレルギーがあります。次のものを含む食品は一切口にできません：
        pronunciation: 'watashi ni wa jūdo no arerugī ga arimasu. tsugi no mono o fukumu shokuhin wa issai kuchi ni dekimasen'
        audioText: 私には重度のアレルギーがあります。次のものを含む食品はいっさいくちにできません：
        english: "I have a severe allergy. I must not have anything containing:"
      son:
        target: 息子には重度のアレルギーがあります。次のものを含む食品は一切口にできません：
        pronunciation: 'musuko ni wa jūdo no arerugī ga arimasu. tsugi no mono o fukumu shokuhin wa issai kuchi ni dekimasen'
        audioText: 息子には重度のアレルギーがあります。次のものを含む食品はいっさいくちにできません：
        english: "My son has a severe allergy. He must not have anything containing:"
      daughter:
        target: 娘には重度のアレルギーがあります。次のものを含む食品は一切口にできません：
        pronunciation: 'musume ni wa jūdo no arerugī ga arimasu. tsugi no mono o fukumu shokuhin wa issai kuchi ni dekimasen'
        audioText: 娘には重度のアレルギーがあります。次のものを含む食品はいっさいくちにできません：
        english: "My daughter has a severe allergy. She must not have anything containing:"
      malePartner:
        target: パートナーには重度のアレルギーがあります。彼は次のものを含む食品を一切口にできません：
        pronunciation: 'pātonā ni wa jūdo no arerugī ga arimasu. kare wa tsugi no mono o fukumu shokuhin o issai kuchi ni dekimasen'
        audioText: パートナーには重度のアレルギーがあります。彼は次のものを含む食品をいっさいくちにできません：
        english: "My partner has a severe allergy. He must not have anything containing:"
      femalePartner:
        target: パートナーには重度のアレルギーがあります。彼女は次のものを含む食品を一切口にできません：
        pronunciation: 'pātonā ni wa jūdo no arerugī ga arimasu. kanojo wa tsugi no mono o fukumu shokuhin o issai kuchi ni dekimasen'
        audioText: パートナーには重度のアレルギーがあります。彼女は次のものを含む食品をいっさいくちにできません：
        english: "My partner has a severe allergy. She must not have anything containing:"
  coeliac:
    title:
      target: セリアック病
      pronunciation: seriakkubyō
      english: Coeliac disease
    statements:
      self:
        target: 私はセリアック病という病気です。次のものを含む食品は一切口にできません：
        pronunciation: 'watashi wa seriakkubyō to iu byōki desu. tsugi no mono o fukumu shokuhin wa issai kuchi ni dekimasen'
        audioText: 私はセリアック病という病気です。次のものを含む食品はいっさいくちにできません：
        english: "I have an illness called coeliac disease. I must not have anything containing:"
      son:
        target: 息子はセリアック病という病気です。次のものを含む食品は一切口にできません：
        pronunciation: 'musuko wa seriakkubyō to iu byōki desu. tsugi no mono o fukumu shokuhin wa issai kuchi ni dekimasen'
        audioText: 息子はセリアック病という病気です。次のものを含む食品はいっさいくちにできません：
        english: "My son has an illness called coeliac disease. He must not have anything containing:"
      daughter:
        target: 娘はセリアック病という病気です。次のものを含む食品は一切口にできません：
        pronunciation: 'musume wa seriakkubyō to iu byōki desu. tsugi no mono o fukumu shokuhin wa issai kuchi ni dekimasen'
        audioText: 娘はセリアック病という病気です。次のものを含む食品はいっさいくちにできません：
        english: "My daughter has an illness called coeliac disease. She must not have anything containing:"
      malePartner:
        target: パートナーはセリアック病という病気です。彼は次のものを含む食品を一切口にできません：
        pronunciation: 'pātonā wa seriakkubyō to iu byōki desu. kare wa tsugi no mono o fukumu shokuhin o issai kuchi ni dekimasen'
        audioText: パートナーはセリアック病という病気です。彼は次のものを含む食品をいっさいくちにできません：
        english: "My partner has an illness called coeliac disease. He must not have anything containing:"
      femalePartner:
        target: パートナーはセリアック病という病気です。彼女は次のものを含む食品を一切口にできません：
        pronunciation: 'pātonā wa seriakkubyō to iu byōki desu. kanojo wa tsugi no mono o fukumu shokuhin o issai kuchi ni dekimasen'
        audioText: パートナーはセリアック病という病気です。彼女は次のものを含む食品をいっさいくちにできません：
        english: "My partner has an illness called coeliac disease. She must not have anything containing:"
  intolerance:
    title:
      target: 食物不耐症
      pronunciation: shokumotsu futaishō
      audioText: 食物ふたいしょう
      english: Food intolerance
    statements:
      self:
        target: 私には食物不耐症があり、次のものを口にすると具合が悪くなります：
        pronunciation: 'watashi ni wa shokumotsu futaishō ga ari, tsugi no mono o kuchi ni suru to guai ga waruku narimasu'
        audioText: 私には食物ふたいしょうがあり、次のものを口にすると具合が悪くなります：
        english: "I have an intolerance. These make me ill:"
      son:
        target: 息子には食物不耐症があり、次のものを口にすると具合が悪くなります：
        pronunciation: 'musuko ni wa shokumotsu futaishō ga ari, tsugi no mono o kuchi ni suru to guai ga waruku narimasu'
        audioText: 息子には食物ふたいしょうがあり、次のものを口にすると具合が悪くなります：
        english: "My son has an intolerance. These make him ill:"
      daughter:
        target: 娘には食物不耐症があり、次のものを口にすると具合が悪くなります：
        pronunciation: 'musume ni wa shokumotsu futaishō ga ari, tsugi no mono o kuchi ni suru to guai ga waruku narimasu'
        audioText: 娘には食物ふたいしょうがあり、次のものを口にすると具合が悪くなります：
        english: "My daughter has an intolerance. These make her ill:"
      malePartner:
        target: パートナーには食物不耐症があります。彼は次のものを口にすると具合が悪くなります：
        pronunciation: 'pātonā ni wa shokumotsu futaishō ga arimasu. kare wa tsugi no mono o kuchi ni suru to guai ga waruku narimasu'
        audioText: パートナーには食物ふたいしょうがあります。彼は次のものを口にすると具合が悪くなります：
        english: "My partner has an intolerance. These make him ill:"
      femalePartner:
        target: パートナーには食物不耐症があります。彼女は次のものを口にすると具合が悪くなります：
        pronunciation: 'pātonā ni wa shokumotsu futaishō ga arimasu. kanojo wa tsugi no mono o kuchi ni suru to guai ga waruku narimasu'
        audioText: パートナーには食物ふたいしょうがあります。彼女は次のものを口にすると具合が悪くなります：
        english: "My partner has an intolerance. These make her ill:"
  diet:
    title:
      target: 食事の制限
      pronunciation: shokuji no seigen
      english: Diet
    statements:
      self:
        target: 私は主義や信仰により、次のものは口にしません：
        pronunciation: 'watashi wa shugi ya shinkō ni yori, tsugi no mono wa kuchi ni shimasen'
        english: "By choice or belief, I do not eat or drink:"
      son:
        target: 息子は主義や信仰により、次のものは口にしません：
        pronunciation: 'musuko wa shugi ya shinkō ni yori, tsugi no mono wa kuchi ni shimasen'
        english: "By choice or belief, my son does not eat or drink:"
      daughter:
        target: 娘は主義や信仰により、次のものは口にしません：
        pronunciation: 'musume wa shugi ya shinkō ni yori, tsugi no mono wa kuchi ni shimasen'
        english: "By choice or belief, my daughter does not eat or drink:"
      malePartner:
        target: パートナーは主義や信仰により、次のものは口にしません：
        pronunciation: 'pātonā wa shugi ya shinkō ni yori, tsugi no mono wa kuchi ni shimasen'
        english: "By choice or belief, my partner does not eat or drink:"
      femalePartner:
        target: パートナーは主義や信仰により、次のものは口にしません：
        pronunciation: 'pātonā wa shugi ya shinkō ni yori, tsugi no mono wa kuchi ni shimasen'
        english: "By choice or belief, my partner does not eat or drink:"
  condition:
    title:
      target: 持病や体の状態
      pronunciation: jibyō ya karada no jōtai
      english: Medical conditions
    statements:
      self:
        target: 私の持病や体の状態は次のとおりです：
        pronunciation: 'watashi no jibyō ya karada no jōtai wa tsugi no tōri desu'
        english: "I have these conditions:"
      son:
        target: 息子の持病や体の状態は次のとおりです：
        pronunciation: 'musuko no jibyō ya karada no jōtai wa tsugi no tōri desu'
        english: "My son has these conditions:"
      daughter:
        target: 娘の持病や体の状態は次のとおりです：
        pronunciation: 'musume no jibyō ya karada no jōtai wa tsugi no tōri desu'
        english: "My daughter has these conditions:"
      malePartner:
        target: パートナーの持病や体の状態は次のとおりです：
        pronunciation: 'pātonā no jibyō ya karada no jōtai wa tsugi no tōri desu'
        english: "My partner has these conditions:"
      femalePartner:
        target: パートナーの持病や体の状態は次のとおりです：
        pronunciation: 'pātonā no jibyō ya karada no jōtai wa tsugi no tōri desu'
        english: "My partner has these conditions:"
  medicine:
    title:
      target: 使用中の薬
      pronunciation: shiyōchū no kusuri
      english: Medicines
    statements:
      self:
        target: 私は次の薬を使っています：
        pronunciation: 'watashi wa tsugi no kusuri o tsukatte imasu'
        english: "I take:"
      son:
        target: 息子は次の薬を使っています：
        pronunciation: 'musuko wa tsugi no kusuri o tsukatte imasu'
        english: "My son takes:"
      daughter:
        target: 娘は次の薬を使っています：
        pronunciation: 'musume wa tsugi no kusuri o tsukatte imasu'
        english: "My daughter takes:"
      malePartner:
        target: パートナーは次の薬を使っています：
        pronunciation: 'pātonā wa tsugi no kusuri o tsukatte imasu'
        english: "My partner takes:"
      femalePartner:
        target: パートナーは次の薬を使っています：
        pronunciation: 'pātonā wa tsugi no kusuri o tsukatte imasu'
        english: "My partner takes:"
  medicineAllergy:
    title:
      target: 薬のアレルギー
      pronunciation: kusuri no arerugī
      english: Allergy to medicines
    statements:
      self:
        target: 私は次のものにアレルギーがあります。絶対に投与や使用をしないでください：
        pronunciation: 'watashi wa tsugi no mono ni arerugī ga arimasu. zettai ni tōyo ya shiyō o shinaide kudasai'
        english: "I am allergic to these and must not be given them:"
      son:
        target: 息子は次のものにアレルギーがあります。絶対に投与や使用をしないでください：
        pronunciation: 'musuko wa tsugi no mono ni arerugī ga arimasu. zettai ni tōyo ya shiyō o shinaide kudasai'
        english: "My son is allergic to these and must not be given them:"
      daughter:
        target: 娘は次のものにアレルギーがあります。絶対に投与や使用をしないでください：
        pronunciation: 'musume wa tsugi no mono ni arerugī ga arimasu. zettai ni tōyo ya shiyō o shinaide kudasai'
        english: "My daughter is allergic to these and must not be given them:"
      malePartner:
        target: パートナーは次のものにアレルギーがあります。彼には絶対に投与や使用をしないでください：
        pronunciation: 'pātonā wa tsugi no mono ni arerugī ga arimasu. kare ni wa zettai ni tōyo ya shiyō o shinaide kudasai'
        english: "My partner is allergic to these and he must not be given them:"
      femalePartner:
        target: パートナーは次のものにアレルギーがあります。彼女には絶対に投与や使用をしないでください：
        pronunciation: 'pātonā wa tsugi no mono ni arerugī ga arimasu. kanojo ni wa zettai ni tōyo ya shiyō o shinaide kudasai'
        english: "My partner is allergic to these and she must not be given them:"
  access:
    title:
      target: 配慮のお願い
      pronunciation: hairyo no onegai
      english: Access needs
    statements:
      self:
        target: 私は次の点で配慮が必要です：
        pronunciation: 'watashi wa tsugi no ten de hairyo ga hitsuyō desu'
        english: "My access needs:"
      son:
        target: 息子は次の点で配慮が必要です：
        pronunciation: 'musuko wa tsugi no ten de hairyo ga hitsuyō desu'
        english: "My son’s access needs:"
      daughter:
        target: 娘は次の点で配慮が必要です：
        pronunciation: 'musume wa tsugi no ten de hairyo ga hitsuyō desu'
        english: "My daughter’s access needs:"
      malePartner:
        target: パートナーは次の点で配慮が必要です：
        pronunciation: 'pātonā wa tsugi no ten de hairyo ga hitsuyō desu'
        english: "My partner’s access needs:"
      femalePartner:
        target: パートナーは次の点で配慮が必要です：
        pronunciation: 'pātonā wa tsugi no ten de hairyo ga hitsuyō desu'
        english: "My partner’s access needs:"
questions:
  allergy:
    target: このカードに書かれたもののうち、この料理に微量でも入っているものはありますか？
    pronunciation: kono kādo ni kakareta mono no uchi, kono ryōri ni biryō de mo haitte iru mono wa arimasu ka
    english: Does this dish contain anything on this card, even traces?
    responses:
      - target: どれも入っていません。微量の混入もありません。
        pronunciation: dore mo haitte imasen. biryō no konnyū mo arimasen
        english: It contains none of them, not even traces.
        suitability: suitable
      - target: どれかが入っています。または、入っている可能性があります。
        pronunciation: dore ka ga haitte imasu. matawa, haitte iru kanōsei ga arimasu
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: 分かりません。確認してきます。
        pronunciation: wakarimasen. kakunin shite kimasu
        english: I don’t know. I’ll ask.
        suitability: unknown
  diet:
    target: このカードに書かれたもののうち、この料理に入っているものはありますか？
    pronunciation: kono kādo ni kakareta mono no uchi, kono ryōri ni haitte iru mono wa arimasu ka
    english: Does this dish contain anything on this card?
    responses:
      - target: だしや調味料も含めて、どれも入っていません。
        pronunciation: dashi ya chōmiryō mo fukumete, dore mo haitte imasen
        english: It contains none of them, even in the stock or seasonings.
        suitability: suitable
      - target: どれかが入っています。または、入っている可能性があります。
        pronunciation: dore ka ga haitte imasu. matawa, haitte iru kanōsei ga arimasu
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: 分かりません。確認してきます。
        pronunciation: wakarimasen. kakunin shite kimasu
        english: I don’t know. I’ll ask.
        suitability: unknown
  health:
    target: 投薬や治療の前に、この内容をすべて考慮してください。
    pronunciation: tōyaku ya chiryō no mae ni, kono naiyō o subete kōryo shite kudasai
    english: Please take all of this into account before giving any medicine or treatment.
    responses:
      - target: 分かりました。すべて考慮します。
        pronunciation: wakarimashita. subete kōryo shimasu
        english: Understood. We’ll take it all into account.
      - target: 医師に確認します。
        pronunciation: ishi ni kakunin shimasu
        english: I’ll check with a doctor.
      - target: お持ちの薬を見せてください。
        pronunciation: omochi no kusuri o misete kudasai
        english: Please show me the medicines you have with you.
  access:
    target: お手伝いいただけますか？
    pronunciation: otetsudai itadakemasu ka
    english: Can you help?
    responses:
      - target: はい、お手伝いします。
        pronunciation: hai, otetsudai shimasu
        english: Yes, I’ll help.
      - target: 係の者を呼びますので、お待ちください。
        pronunciation: kakari no mono o yobimasu node, omachi kudasai
        english: Please wait while I call a member of staff.
      - target: 申し訳ありませんが、こちらでは対応できません。
        pronunciation: mōshiwake arimasen ga, kochira de wa taiō dekimasen
        english: I’m sorry, we can’t help with that here.
  address:
    target: この住所までお願いします。
    pronunciation: kono jūsho made onegai shimasu
    english: Please take me to this address.
    responses:
      - target: はい、分かりました。
        pronunciation: hai, wakarimashita
        english: Yes, certainly.
      - target: 地図で見せてください。
        pronunciation: chizu de misete kudasai
        english: Please show me on a map.
      - target: すみません、そこまでは行けません。
        pronunciation: sumimasen, soko made wa ikemasen
        english: Sorry, I can’t go there.
items:
  gluten:
    target: グルテン
    pronunciation: guruten
    english: gluten
    detail:
      target: 小麦、大麦、ライ麦、オーツ麦のことです。醤油、麦味噌、だしの素、麩、麦茶、麦ご飯、ルー、揚げ物の衣、多くのそばにも含まれます。
      pronunciation: komugi, ōmugi, raimugi, ōtsu mugi no koto desu. shōyu, mugi miso, dashi no moto, fu, mugicha, mugi gohan, rū, agemono no
        koromo, ōku no soba ni mo fukumaremasu
      audioText: 小麦、大麦、ライ麦、オーツ麦のことです。醤油、麦味噌、だしのもと、ふ、麦茶、麦ご飯、ルー、揚げ物のころも、多くのそばにも含まれます。
      english: This means wheat, barley, rye and oats. Also in soy sauce, barley miso, instant dashi, fu, barley tea, barley rice, roux, batter
        and most soba.
  wheat:
    target: 小麦
    pronunciation: komugi
    english: wheat
    detail:
      target: 醤油、めんつゆ、だしの素、麩、パン粉、ルー、うどん、ラーメン、多くのそばにも含まれます。
      pronunciation: shōyu, mentsuyu, dashi no moto, fu, panko, rū, udon, rāmen, ōku no soba ni mo fukumaremasu
      audioText: 醤油、めんつゆ、だしのもと、ふ、パン粉、ルー、うどん、ラーメン、多くのそばにも含まれます。
      english: Also in soy sauce, noodle broth, instant dashi, fu, breadcrumbs, roux, udon, ramen and most soba.
  buckwheat:
    target: そば
    pronunciation: soba
    english: buckwheat
    detail:
      target: そば粉、そば茶、そばのゆで汁、同じ釜でゆでた麺も含みます。
      pronunciation: sobako, soba cha, soba no yudejiru, onaji kama de yudeta men mo fukumimasu
      audioText: そばこ、そば茶、そばのゆでじる、同じ釜でゆでた麺も含みます。
      english: Includes buckwheat flour, soba tea, soba cooking water and noodles boiled in the same pot.
  peanuts:
    target: ピーナッツ、落花生
    pronunciation: pīnattsu, rakkasei
    english: peanuts
    detail:
      target: ピーナッツ油、ピーナッツバター、ジーマーミ豆腐も含みます。カレールーやたれに入っていることもあります。
      pronunciation: pīnattsu yu, pīnattsu batā, jīmāmi dōfu mo fukumimasu. karē rū ya tare ni haitte iru koto mo arimasu
      audioText: ピーナッツゆ、ピーナッツバター、ジーマーミどうふも含みます。カレールーやたれに入っていることもあります。
      english: Includes peanut oil, peanut butter and jīmāmi tofu. May be in curry roux and sauces.
  tree_nuts:
    target: ナッツ類
    pronunciation: nattsurui
    english: tree nuts
    detail:
      target: くるみ、カシューナッツ、アーモンド、ヘーゼルナッツ、ピスタチオ、ピーカンナッツ、マカダミアナッツ、ブラジルナッツと、その油やペーストです。
      pronunciation: kurumi, kashū nattsu, āmondo, hēzerunattsu, pisutachio, pīkannattsu, makadamianattsu, burajiru nattsu to, sono abura ya pēsuto desu
      english: Walnuts, cashews, almonds, hazelnuts, pistachios, pecans, macadamias and Brazil nuts, and their oils and pastes.
  walnut:
    target: くるみ
    pronunciation: kurumi
    english: walnuts
    detail:
      target: たれ、あえ物、パン、和菓子に入っていることもあります。
      pronunciation: tare, aemono, pan, wagashi ni haitte iru koto mo arimasu
      english: May be in sauces, dressed vegetables, bread and Japanese sweets.
  cashew:
    target: カシューナッツ
    pronunciation: kashū nattsu
    english: cashews
    detail:
      target: カレーや炒め物、ドレッシングに入っていることもあります。
      pronunciation: karē ya itamemono, doresshingu ni haitte iru koto mo arimasu
      audioText: カレーやいためもの、ドレッシングに入っていることもあります。
      english: May be in curry, stir-fries and dressings.
  milk:
    target: 牛乳、乳製品
    pronunciation: gyūnyū, nyūseihin
    english: milk and dairy products
    detail:
      target: バター、チーズ、クリーム、ヨーグルト、脱脂粉乳も含みます。パンやルーに入っていることもあります。
      pronunciation: batā, chīzu, kurīmu, yōguruto, dasshifunnyū mo fukumimasu. pan ya rū ni haitte iru koto mo arimasu
      english: Includes butter, cheese, cream, yoghurt and skimmed milk powder. May be in bread and roux.
  egg:
    target: 卵
    pronunciation: tamago
    english: eggs
    detail:
      target: マヨネーズも含みます。揚げ物の衣、中華麺、練り物、つなぎに入っていることもあります。
      pronunciation: mayonēzu mo fukumimasu. agemono no koromo, chūka men, nerimono, tsunagi ni haitte iru koto mo arimasu
      audioText: マヨネーズも含みます。揚げ物のころも、中華麺、練り物、つなぎに入っていることもあります。
      english: Includes mayonnaise. May be in batter, ramen noodles, fish cakes and binding.
  fish:
    target: 魚
    pronunciation: sakana
    audioText: さかな
    english: fish
    detail:
      target: 魚のだし、かつお節、煮干し、魚醤、練り物、魚卵も含みます。めんつゆや味噌汁にも入っています。
      pronunciation: sakana no dashi, katsuobushi, niboshi, gyoshō, nerimono, gyoran mo fukumimasu. mentsuyu ya misoshiru ni mo haitte imasu
      audioText: さかなのだし、かつおぶし、にぼし、ぎょしょう、練り物、ぎょらんも含みます。めんつゆや味噌汁にも入っています。
      english: Includes fish dashi, bonito flakes, dried sardines, fish sauce, fish cakes and roe. Also in noodle broth and miso soup.
  shellfish:
    target: 甲殻類、貝類、いか、たこ
    pronunciation: kōkakurui, kairui, ika, tako
    english: shellfish, squid and octopus
    detail:
      target: えび、かに、貝、いか、たこと、そのだしやエキス、オイスターソースも含みます。
      pronunciation: ebi, kani, kai, ika, tako to, sono dashi ya ekisu, oisutāsōsu mo fukumimasu
      english: Includes prawns, crab, clams, squid and octopus, their dashi and extracts, and oyster sauce.
  crustaceans:
    target: 甲殻類
    pronunciation: kōkakurui
    english: crustaceans
    detail:
      target: えび、かに、ロブスター、シャコと、そのだしやエキスも含みます。
      pronunciation: ebi, kani, robusutā, shako to, sono dashi ya ekisu mo fukumimasu
      english: Includes prawns, crab, lobster and mantis shrimp, and their dashi and extracts.
  prawn:
    target: えび
    pronunciation: ebi
    english: prawns
    detail:
      target: 桜えび、干しえび、えびのだしやエキスも含みます。
      pronunciation: sakuraebi, hoshiebi, ebi no dashi ya ekisu mo fukumimasu
      audioText: さくらえび、干しえび、えびのだしやエキスも含みます。
      english: Includes sakura shrimp, dried shrimp, and prawn dashi and extract.
  crab:
    target: かに
    pronunciation: kani
    english: crab
    detail:
      target: かにのだしやエキスも含みます。カニカマに入っていることもあります。
      pronunciation: kani no dashi ya ekisu mo fukumimasu. kanikama ni haitte iru koto mo arimasu
      english: Includes crab dashi and extract. May be in crab sticks.
  molluscs:
    target: 貝類、いか、たこ
    pronunciation: kairui, ika, tako
    english: molluscs, including squid and octopus
    detail:
      target: あさり、しじみ、ほたて、かき、あわび、貝のだし、オイスターソースも含みます。
      pronunciation: asari, shijimi, hotate, kaki, awabi, kai no dashi, oisutāsōsu mo fukumimasu
      english: Includes clams, freshwater clams, scallops, oysters, abalone, shellfish dashi and oyster sauce.
  soy:
    target: 大豆
    pronunciation: daizu
    english: soya
    detail:
      target: 醤油、味噌、豆腐、納豆、枝豆、油揚げ、きな粉、豆乳、大豆油も含みます。
      pronunciation: shōyu, miso, tōfu, nattō, edamame, aburaage, kinako, tōnyū, daizuyu mo fukumimasu
      audioText: 醤油、味噌、豆腐、納豆、枝豆、油揚げ、きな粉、豆乳、だいずゆも含みます。
      english: Includes soy sauce, miso, tofu, nattō, edamame, fried tofu, roasted soya flour, soya milk and soya oil.
  sesame:
    target: ごま
    pronunciation: goma
    english: sesame
    detail:
      target: ごま油、ごまだれ、ラー油、七味も含みます。天ぷらの油に入っていることもあります。
      pronunciation: gomaabura, gomadare, rāyu, shichimi mo fukumimasu. tenpura no abura ni haitte iru koto mo arimasu
      audioText: ごまあぶら、ごまだれ、ラー油、七味も含みます。天ぷらの油に入っていることもあります。
      english: Includes sesame oil, sesame sauce, chilli oil and seven-spice. May be in tempura oil.
  celery:
    target: セロリ
    pronunciation: serori
    english: celery
    detail:
      target: ブイヨン、ソース、野菜ジュースに入っていることもあります。
      pronunciation: buiyon, sōsu, yasai jūsu ni haitte iru koto mo arimasu
      english: May be in stock, sauces and vegetable juice.
  mustard:
    target: からし、マスタード
    pronunciation: karashi, masutādo
    english: mustard
    detail:
      target: マヨネーズ、ドレッシング、練りわさびに入っていることもあります。
      pronunciation: mayonēzu, doresshingu, neri wasabi ni haitte iru koto mo arimasu
      english: May be in mayonnaise, dressings and wasabi paste.
  sulphites:
    target: 亜硫酸塩
    pronunciation: aryūsan’en
    audioText: ありゅうさんえん
    english: sulphites
    detail:
      target: ワイン、ドライフルーツ、かんぴょう、えびに使われることがあります。
      pronunciation: wain, dorai furūtsu, kanpyō, ebi ni tsukawareru koto ga arimasu
      english: May be used in wine, dried fruit, dried gourd and prawns.
  lupin:
    target: ルピナス豆
    pronunciation: rupinasumame
    audioText: るぴなすまめ
    english: lupin
    detail:
      target: 輸入のパンやパスタ、お菓子に入っていることがあります。
      pronunciation: yunyū no pan ya pasuta, okashi ni haitte iru koto ga arimasu
      english: May be in imported bread, pasta and sweets.
  lactose:
    target: 乳糖
    pronunciation: nyūtō
    english: lactose
    detail:
      target: 牛乳、クリーム、アイスクリーム、練乳、脱脂粉乳に含まれます。
      pronunciation: gyūnyū, kurīmu, aisukurīmu, rennyū, dasshifunnyū ni fukumaremasu
      english: Found in milk, cream, ice cream, condensed milk and skimmed milk powder.
  vegetarian:
    target: 肉、魚、魚介類
    pronunciation: niku, sakana, gyokairui
    audioText: 肉、さかな、魚介類
    english: meat, fish and seafood
    detail:
      target: ベジタリアンです。魚や肉のだし、かつお節、ハム、ラード、ゼラチンも食べません。
      pronunciation: bejitarian desu. sakana ya niku no dashi, katsuobushi, hamu, rādo, zerachin mo tabemasen
      audioText: ベジタリアンです。さかなや肉のだし、かつおぶし、ハム、ラード、ゼラチンも食べません。
      english: Vegetarian. No fish or meat dashi, bonito flakes, ham, lard or gelatine either.
  vegan:
    target: 肉、魚介類、卵、乳製品、蜂蜜など、動物性のものすべて
    pronunciation: niku, gyokairui, tamago, nyūseihin, hachimitsu nado, dōbutsusei no mono subete
    english: meat, seafood, eggs, dairy, honey and everything else from animals
    detail:
      target: ヴィーガンです。魚や肉のだし、かつお節、ラード、ゼラチン、マヨネーズも食べません。
      pronunciation: vīgan desu. sakana ya niku no dashi, katsuobushi, rādo, zerachin, mayonēzu mo tabemasen
      audioText: ヴィーガンです。さかなや肉のだし、かつおぶし、ラード、ゼラチン、マヨネーズも食べません。
      english: Vegan. No fish or meat dashi, bonito flakes, lard, gelatine or mayonnaise either.
  halal:
    target: 豚肉、アルコール、ハラールでない肉
    pronunciation: butaniku, arukōru, harāru de nai niku
    english: pork, alcohol and meat that is not halal
    detail:
      target: ハラールの食事です。みりん、料理酒、アルコール入りの醤油や味噌、ラード、豚のゼラチンやエキスも口にしません。
      pronunciation: harāru no shokuji desu. mirin, ryōrishu, arukōru iri no shōyu ya miso, rādo, buta no zerachin ya ekisu mo kuchi ni shimasen
      audioText: ハラールの食事です。みりん、料理酒、アルコールいりの醤油や味噌、ラード、豚のゼラチンやエキスも口にしません。
      english: Halal diet. No mirin, cooking sake, soy sauce or miso with added alcohol, lard, or pork gelatine or extract either.
  kosher:
    target: 豚肉、甲殻類、貝類、いか、たこ、コーシャでない肉、肉と乳製品の組み合わせ
    pronunciation: butaniku, kōkakurui, kairui, ika, tako, kōsha de nai niku, niku to nyūseihin no kumiawase
    english: pork, shellfish, squid, octopus, meat that is not kosher, and meat with dairy
    detail:
      target: ユダヤ教のコーシャの食事です。うなぎや穴子など、うろこやひれのない魚と、これらのだしも食べません。
      pronunciation: yudayakyō no kōsha no shokuji desu. unagi ya anago nado, uroko ya hire no nai sakana to, korera no dashi mo tabemasen
      audioText: ユダヤ教のコーシャの食事です。うなぎや穴子など、うろこやひれのないさかなと、これらのだしも食べません。
      english: Jewish kosher diet. No fish without scales or fins, such as eel or conger, and no dashi made from any of these.
  pork:
    target: 豚肉
    pronunciation: butaniku
    english: pork
    detail:
      target: ハム、ベーコン、合いびき肉、ラード、豚骨スープ、豚のエキスやゼラチンも含みます。
      pronunciation: hamu, bēkon, aibiki niku, rādo, tonkotsu sūpu, buta no ekisu ya zerachin mo fukumimasu
      audioText: ハム、ベーコン、合いびき肉、ラード、とんこつスープ、豚のエキスやゼラチンも含みます。
      english: Includes ham, bacon, mixed mince, lard, pork-bone broth, and pork extract and gelatine.
  alcohol:
    target: アルコール
    pronunciation: arukōru
    english: alcohol
    detail:
      target: みりん、料理酒、酒かす、洋酒も含みます。醤油や味噌に入っていることもあります。
      pronunciation: mirin, ryōrishu, sake kasu, yōshu mo fukumimasu. shōyu ya miso ni haitte iru koto mo arimasu
      english: Includes mirin, cooking sake, sake lees, spirits and liqueurs. May be in soy sauce and miso.
  wheelchair:
    target: 車椅子の使用
    pronunciation: kurumaisu no shiyō
    audioText: くるまいすの使用
    english: wheelchair use
    detail:
      target: 段差のない経路が必要です。
      pronunciation: dansa no nai keiro ga hitsuyō desu
      english: Step-free access is needed.
  limited_walking:
    target: 歩行困難
    pronunciation: hokō konnan
    english: limited walking
    detail:
      target: 階段や長い距離を避け、座れる場所が必要です。
      pronunciation: kaidan ya nagai kyori o sake, suwareru basho ga hitsuyō desu
      english: Stairs and long distances need to be avoided, and a seat is needed.
  blind:
    target: 全盲
    pronunciation: zenmō
    english: blindness
    detail:
      target: 声での説明と誘導をお願いします。
      pronunciation: koe de no setsumei to yūdō o onegai shimasu
      english: Please explain aloud and offer guidance.
  low_vision:
    target: 弱視
    pronunciation: jakushi
    english: low vision
    detail:
      target: 大きな文字で書くか、読み上げてください。
      pronunciation: ōkina moji de kaku ka, yomiagete kudasai
      english: Please write in large letters or read aloud.
  deaf:
    target: 聴覚障害
    pronunciation: chōkaku shōgai
    english: deafness
    detail:
      target: 耳が聞こえないので、筆談か文字入力でお願いします。
      pronunciation: mimi ga kikoenai node, hitsudan ka moji nyūryoku de onegai shimasu
      english: Speech cannot be heard, so please write or type.
  hard_of_hearing:
    target: 難聴
    pronunciation: nanchō
    english: hearing loss
    detail:
      target: 顔を見て、ゆっくり、はっきり話してください。
      pronunciation: kao o mite, yukkuri, hakkiri hanashite kudasai
      english: Please speak face to face, slowly and clearly.
  assistance_dog:
    target: 補助犬の同伴
    pronunciation: hojoken no dōhan
    audioText: ほじょけんの同伴
    english: assistance dog
    detail:
      target: ペットではなく、訓練を受けた補助犬です。常に一緒にいる必要があります。
      pronunciation: petto de wa naku, kunren o uketa hojoken desu. tsune ni issho ni iru hitsuyō ga arimasu
      audioText: ペットではなく、訓練を受けたほじょけんです。常に一緒にいる必要があります。
      english: This is a trained assistance dog, not a pet. It needs to stay with its handler at all times.
