note: >-
  Show the sentence before you sit down, and give staff time to ask the kitchen. Fish stock is in most savoury dishes, and soy sauce normally contains wheat as well as soya. Restaurants need not list allergens and may decline to serve you if unsure; take an uncertain answer as a no.
sections:
  Coeliac disease:
    coeliac:
      dietaryRestriction: coeliac
      target: セリアック病で、小麦、大麦、ライ麦は少量でも食べられません。この料理に入っていますか？
      pronunciation: seriakkubyō de, komugi, ōmugi, raimugi wa shōryō de mo taberaremasen. kono ryōri ni haitte imasu ka
      english: I have coeliac disease and can’t eat even a little wheat, barley or rye. Are they in this dish?
      responses:
        - target: 調味料も含めて、麦は使っていません。
          pronunciation: chōmiryō mo fukumete, mugi wa tsukatte imasen
          meaning: It has none of those grains, even in the seasonings.
          suitability: unknown
        - target: この料理には小麦が入っています。
          pronunciation: kono ryōri ni wa komugi ga haitte imasu
          meaning: This dish contains wheat.
          suitability: unsuitable
        - target: 麦が入っているか分かりません。
          pronunciation: mugi ga haitte iru ka wakarimasen
          meaning: I don’t know whether it contains those grains.
          suitability: unknown
    coeliac-sauce:
      dietaryRestriction: coeliac
      target: 普通の醤油や麦味噌も食べられません。使わずに作れますか？
      pronunciation: futsū no shōyu ya mugimiso mo taberaremasen. tsukawazu ni tsukuremasu ka
      english: I can’t have ordinary soy sauce or barley miso either. Can you cook without them?
      responses:
        - target: どちらも使わず、塩だけで作れます。
          pronunciation: dochira mo tsukawazu, shio dake de tsukuremasu
          meaning: We can use neither, just salt.
          suitability: unknown
        - target: 下味に醤油を使っているので抜けません。
          pronunciation: shitaaji ni shōyu o tsukatte iru node nukemasen
          meaning: It’s marinated in soy sauce, so we can’t leave it out.
          suitability: unsuitable
        - target: たれの中身までは分かりません。
          pronunciation: tare no nakami made wa wakarimasen
          meaning: I don’t know what’s in the sauce.
          suitability: unknown
    coeliac-contact:
      dietaryRestriction: coeliac
      target: 油やゆで汁、調理器具は小麦の料理と別ですか？
      pronunciation: abura ya yudejiru, chōri kigu wa komugi no ryōri to betsu desu ka
      audioText: 油やゆでじる、調理器具は小麦の料理と別ですか？
      english: Are the oil, cooking water and utensils kept separate from wheat dishes?
      responses:
        - target: すべて小麦とは別にしています。
          pronunciation: subete komugi to wa betsu ni shite imasu
          meaning: They’re all kept separate from wheat.
          suitability: unknown
        - target: 小麦の料理と同じものを使っています。
          pronunciation: komugi no ryōri to onaji mono o tsukatte imasu
          meaning: We use the same ones as for wheat dishes.
          suitability: unsuitable
        - target: 混ざらないとは言い切れません。
          pronunciation: mazaranai to wa iikiremasen
          meaning: I can’t be sure that nothing gets mixed in.
          suitability: unknown
  Peanuts and tree nuts:
    peanuts:
      dietaryRestriction: peanuts
      target: 重度のピーナッツアレルギーがあります。この料理に落花生は入っていますか？
      pronunciation: jūdo no pīnattsu arerugī ga arimasu. kono ryōri ni rakkasei wa haitte imasu ka
      english: I have a severe peanut allergy. Are there peanuts in this dish?
      responses:
        - target: 落花生は一切使っていません。
          pronunciation: rakkasei wa issai tsukatte imasen
          meaning: It has no peanuts at all.
          suitability: unknown
        - target: 落花生が入っています。
          pronunciation: rakkasei ga haitte imasu
          meaning: It contains peanuts.
          suitability: unsuitable
        - target: 落花生が入っているか分かりません。
          pronunciation: rakkasei ga haitte iru ka wakarimasen
          meaning: I don’t know whether it contains peanuts.
          suitability: unknown
    peanut-hidden:
      dietaryRestriction: peanuts
      target: たれやカレールー、油にピーナッツは使っていますか？
      pronunciation: tare ya karē rū, abura ni pīnattsu wa tsukatte imasu ka
      english: Is there any peanut in the sauce, curry base or oil?
      responses:
        - target: どれにもピーナッツは使っていません。
          pronunciation: dore ni mo pīnattsu wa tsukatte imasen
          meaning: There’s no peanut in any of them.
          suitability: unknown
        - target: ピーナッツバターを使っています。
          pronunciation: pīnattsu batā o tsukatte imasu
          meaning: We use peanut butter.
          suitability: unsuitable
        - target: 市販品なので、中身が分かりません。
          pronunciation: shihanhin na node, nakami ga wakarimasen
          meaning: It’s bought in, so I don’t know what’s in it.
          suitability: unknown
    tree-nuts:
      dietaryRestriction: tree_nuts
      target: くるみ、カシューナッツ、アーモンドなど、ナッツ類のアレルギーです。これに入っていますか？
      pronunciation: kurumi, kashūnattsu, āmondo nado, nattsurui no arerugī desu. kore ni haitte imasu ka
      english: I’m allergic to tree nuts such as walnuts, cashews and almonds. Are there any in this?
      responses:
        - target: ナッツ類は一切入っていません。
          pronunciation: nattsurui wa issai haitte imasen
          meaning: It has no nuts at all.
          suitability: unknown
        - target: くるみが入っています。
          pronunciation: kurumi ga haitte imasu
          meaning: It contains walnuts.
          suitability: unsuitable
        - target: ナッツが入っているか確認できません。
          pronunciation: nattsu ga haitte iru ka kakunin dekimasen
          meaning: I can’t confirm whether it contains nuts.
          suitability: unknown
    tree-nuts-contact:
      dietaryRestriction: tree_nuts
      target: ナッツを扱った器具がこの料理に触れることはありますか？
      pronunciation: nattsu o atsukatta kigu ga kono ryōri ni fureru koto wa arimasu ka
      english: Could utensils used for nuts touch this dish?
      responses:
        - target: 厨房でナッツは扱っていません。
          pronunciation: chūbō de nattsu wa atsukatte imasen
          meaning: We have no nuts in the kitchen.
          suitability: unknown
        - target: ナッツと同じ器具を使っています。
          pronunciation: nattsu to onaji kigu o tsukatte imasu
          meaning: We use the same utensils as for nuts.
          suitability: unsuitable
        - target: よそで作っているので分かりません。
          pronunciation: yoso de tsukutte iru node wakarimasen
          meaning: It’s made elsewhere, so I don’t know.
          suitability: unknown
  Milk and egg:
    milk:
      dietaryRestriction: milk
      target: 牛乳アレルギーがあります。この料理に乳製品は入っていますか？
      pronunciation: gyūnyū arerugī ga arimasu. kono ryōri ni nyūseihin wa haitte imasu ka
      english: I have a milk allergy. Is there any dairy in this dish?
      responses:
        - target: 乳製品は一切使っていません。
          pronunciation: nyūseihin wa issai tsukatte imasen
          meaning: It has no dairy at all.
          suitability: unknown
        - target: バターを使っています。
          pronunciation: batā o tsukatte imasu
          meaning: It’s made with butter.
          suitability: unsuitable
        - target: 乳製品が入っているか分かりません。
          pronunciation: nyūseihin ga haitte iru ka wakarimasen
          meaning: I don’t know whether it contains dairy.
          suitability: unknown
    milk-hidden:
      dietaryRestriction: milk
      target: パン粉やルーに、脱脂粉乳などの乳成分は入っていますか？
      pronunciation: panko ya rū ni, dasshi funnyū nado no nyūseibun wa haitte imasu ka
      audioText: パン粉やルーに、脱脂粉乳などのニュウセイブンは入っていますか？
      english: Is there milk powder or any other milk ingredient in the breadcrumbs or roux?
      responses:
        - target: 表示を見ましたが、乳成分はありません。
          pronunciation: hyōji o mimashita ga, nyūseibun wa arimasen
          audioText: 表示を見ましたが、ニュウセイブンはありません。
          meaning: I’ve read the label, and there’s no milk in them.
          suitability: unknown
        - target: 脱脂粉乳が入っています。
          pronunciation: dasshi funnyū ga haitte imasu
          meaning: There’s skimmed milk powder in it.
          suitability: unsuitable
        - target: 表示がなく、確認できません。
          pronunciation: hyōji ga naku, kakunin dekimasen
          meaning: There’s no label, so I can’t check.
          suitability: unknown
    egg:
      dietaryRestriction: egg
      target: 卵アレルギーがあります。この料理に卵は入っていますか？
      pronunciation: tamago arerugī ga arimasu. kono ryōri ni tamago wa haitte imasu ka
      english: I have an egg allergy. Is there egg in this dish?
      responses:
        - target: 卵は一切使っていません。
          pronunciation: tamago wa issai tsukatte imasen
          meaning: It has no egg at all.
          suitability: unknown
        - target: 卵が入っています。
          pronunciation: tamago ga haitte imasu
          meaning: It contains egg.
          suitability: unsuitable
        - target: 卵が入っているか分かりません。
          pronunciation: tamago ga haitte iru ka wakarimasen
          meaning: I don’t know whether it contains egg.
          suitability: unknown
    egg-hidden:
      dietaryRestriction: egg
      target: 衣や麺、つなぎ、ソースに卵は使っていますか？
      pronunciation: koromo ya men, tsunagi, sōsu ni tamago wa tsukatte imasu ka
      audioText: ころもや麺、つなぎ、ソースに卵は使っていますか？
      english: Is egg used in the batter, noodles, binding or sauce?
      responses:
        - target: どれにも卵は使っていません。
          pronunciation: dore ni mo tamago wa tsukatte imasen
          meaning: There’s no egg in any of them.
          suitability: unknown
        - target: つなぎに卵白を使っています。
          pronunciation: tsunagi ni ranpaku o tsukatte imasu
          meaning: Egg white is used to bind it.
          suitability: unsuitable
        - target: 仕入れた物なので分かりません。
          pronunciation: shiireta mono na node wakarimasen
          meaning: It comes from a supplier, so I don’t know.
          suitability: unknown
  Fish and shellfish:
    fish:
      dietaryRestriction: fish
      target: 魚アレルギーで、魚のだしも食べられません。この料理に魚は入っていますか？
      pronunciation: sakana arerugī de, sakana no dashi mo taberaremasen. kono ryōri ni sakana wa haitte imasu ka
      english: I’m allergic to fish, including fish stock. Is there fish in this dish?
      responses:
        - target: 魚も魚のだしも使っていません。
          pronunciation: sakana mo sakana no dashi mo tsukatte imasen
          meaning: It has neither fish nor fish stock.
          suitability: unknown
        - target: かつおだしを使っています。
          pronunciation: katsuo dashi o tsukatte imasu
          meaning: It’s made with bonito fish stock.
          suitability: unsuitable
        - target: だしの原料が分かりません。
          pronunciation: dashi no genryō ga wakarimasen
          meaning: I don’t know what the stock is made from.
          suitability: unknown
    fish-hidden:
      dietaryRestriction: fish
      target: かつお節、煮干し、かまぼこなど、魚の加工品は使っていますか？
      pronunciation: katsuobushi, niboshi, kamaboko nado, sakana no kakōhin wa tsukatte imasu ka
      audioText: かつおぶし、煮干し、かまぼこなど、魚の加工品は使っていますか？
      english: Do you use bonito flakes, dried sardines, fish cake or other fish products?
      responses:
        - target: 魚の加工品は使っていません。
          pronunciation: sakana no kakōhin wa tsukatte imasen
          meaning: We use no fish products in it.
          suitability: unknown
        - target: 魚の粉が入っています。
          pronunciation: sakana no kona ga haitte imasu
          meaning: It contains fish powder.
          suitability: unsuitable
        - target: 調味料に入っているかもしれません。
          pronunciation: chōmiryō ni haitte iru kamo shiremasen
          meaning: There may be some in the seasoning.
          suitability: unknown
    shellfish:
      dietaryRestriction: shellfish
      target: えび、かに、貝類、いか、たこのアレルギーがあります。この料理に入っていますか？
      pronunciation: ebi, kani, kairui, ika, tako no arerugī ga arimasu. kono ryōri ni haitte imasu ka
      english: I’m allergic to shellfish, including prawns, crab, clams, squid and octopus. Are any in this dish?
      responses:
        - target: エキスも含めて、どれも入っていません。
          pronunciation: ekisu mo fukumete, dore mo haitte imasen
          meaning: It has none of them, not even as extract.
          suitability: unknown
        - target: えびが入っています。
          pronunciation: ebi ga haitte imasu
          meaning: It contains prawns.
          suitability: unsuitable
        - target: エキスが入っているか分かりません。
          pronunciation: ekisu ga haitte iru ka wakarimasen
          meaning: I don’t know whether it contains their extracts.
          suitability: unknown
    shellfish-contact:
      dietaryRestriction: shellfish
      target: えび、かに、貝、いか、たこと同じ油や鉄板で調理しますか？
      pronunciation: ebi, kani, kai, ika, tako to onaji abura ya teppan de chōri shimasu ka
      english: Is it cooked in the same oil or on the same griddle as shellfish, squid or octopus?
      responses:
        - target: 油も鉄板も、それらとは完全に分けています。
          pronunciation: abura mo teppan mo, sorera to wa kanzen ni wakete imasu
          meaning: Both the oil and the griddle are kept completely separate from those.
          suitability: unknown
        - target: えびと同じ油で揚げています。
          pronunciation: ebi to onaji abura de agete imasu
          meaning: It’s fried in the same oil as prawns.
          suitability: unsuitable
        - target: 分けているかどうか分かりません。
          pronunciation: wakete iru ka dō ka wakarimasen
          meaning: I don’t know whether they’re kept apart.
          suitability: unknown
  Sesame and soya:
    sesame:
      dietaryRestriction: sesame
      target: ごまアレルギーがあります。この料理にごまは入っていますか？
      pronunciation: goma arerugī ga arimasu. kono ryōri ni goma wa haitte imasu ka
      english: I have a sesame allergy. Is there sesame in this dish?
      responses:
        - target: ごまもごま油も使っていません。
          pronunciation: goma mo goma abura mo tsukatte imasen
          audioText: ごまもごまあぶらも使っていません。
          meaning: It has neither sesame nor sesame oil.
          suitability: unknown
        - target: すりごまが入っています。
          pronunciation: surigoma ga haitte imasu
          meaning: It contains ground sesame.
          suitability: unsuitable
        - target: ごまが入っているか分かりません。
          pronunciation: goma ga haitte iru ka wakarimasen
          meaning: I don’t know whether it contains sesame.
          suitability: unknown
    sesame-hidden:
      dietaryRestriction: sesame
      target: 揚げ油やドレッシング、七味にごまは使っていますか？
      pronunciation: ageabura ya doresshingu, shichimi ni goma wa tsukatte imasu ka
      audioText: 揚げあぶらやドレッシング、七味にごまは使っていますか？
      english: Is there sesame in the frying oil, dressing or spice mix?
      responses:
        - target: この料理には、ごまの入ったものは使いません。
          pronunciation: kono ryōri ni wa, goma no haitta mono wa tsukaimasen
          meaning: Nothing with sesame goes into this dish.
          suitability: unknown
        - target: 油にごま油を混ぜています。
          pronunciation: abura ni goma abura o mazete imasu
          audioText: 油にごまあぶらを混ぜています。
          meaning: Our oil is blended with sesame oil.
          suitability: unsuitable
        - target: 油の種類が分かりません。
          pronunciation: abura no shurui ga wakarimasen
          meaning: I don’t know what kind of oil it is.
          suitability: unknown
    soy:
      dietaryRestriction: soy
      target: 大豆アレルギーで、醤油、味噌、豆腐も食べられません。この料理に大豆は入っていますか？
      pronunciation: daizu arerugī de, shōyu, miso, tōfu mo taberaremasen. kono ryōri ni daizu wa haitte imasu ka
      english: I’m allergic to soya, including soy sauce, miso and tofu. Is there soya in this dish?
      responses:
        - target: 大豆製品は一切使っていません。
          pronunciation: daizu seihin wa issai tsukatte imasen
          meaning: It has no soya products at all.
          suitability: unknown
        - target: 醤油を使っています。
          pronunciation: shōyu o tsukatte imasu
          meaning: It’s made with soy sauce.
          suitability: unsuitable
        - target: 大豆が入っているか分かりません。
          pronunciation: daizu ga haitte iru ka wakarimasen
          meaning: I don’t know whether it contains soya.
          suitability: unknown
    soy-hidden:
      dietaryRestriction: soy
      target: 大豆油やきな粉、油揚げは使っていますか？
      pronunciation: daizu abura ya kinako, aburaage wa tsukatte imasu ka
      audioText: だいずあぶらやきなこ、油揚げは使っていますか？
      english: Do you use soya oil, roasted soya flour or fried tofu?
      responses:
        - target: どれも使っていません。油は菜種だけです。
          pronunciation: dore mo tsukatte imasen. abura wa natane dake desu
          audioText: どれも使っていません。油はナタネだけです。
          meaning: We use none of them. The oil is pure rapeseed.
          suitability: unknown
        - target: 油に大豆が含まれています。
          pronunciation: abura ni daizu ga fukumarete imasu
          meaning: The oil contains soya.
          suitability: unsuitable
        - target: 油の原料までは分かりません。
          pronunciation: abura no genryō made wa wakarimasen
          meaning: I don’t know what the oil is made from.
          suitability: unknown
  Vegetarian and vegan:
    vegetarian:
      dietaryRestriction: vegetarian
      target: ベジタリアンで、肉も魚介類も、そのだしも食べません。この料理は食べられますか？
      pronunciation: bejitarian de, niku mo gyokairui mo, sono dashi mo tabemasen. kono ryōri wa taberaremasu ka
      english: I’m vegetarian and eat no meat or seafood, nor their stock. Can I eat this dish?
      responses:
        - target: だしも含めて、肉と魚介は使っていません。
          pronunciation: dashi mo fukumete, niku to gyokai wa tsukatte imasen
          meaning: It has no meat or seafood, even in the stock.
          suitability: unknown
        - target: スープに豚を使っています。
          pronunciation: sūpu ni buta o tsukatte imasu
          meaning: There’s pork in the broth.
          suitability: unsuitable
        - target: 肉や魚のエキスが入っているか分かりません。
          pronunciation: niku ya sakana no ekisu ga haitte iru ka wakarimasen
          meaning: I don’t know whether it has meat or fish extract.
          suitability: unknown
    vegetarian-stock:
      dietaryRestriction: vegetarian
      target: 魚を使わず、昆布かしいたけのだしで作れますか？
      pronunciation: sakana o tsukawazu, konbu ka shiitake no dashi de tsukuremasu ka
      english: Can you make it with kelp or mushroom stock and no fish?
      responses:
        - target: 昆布だしだけで作れます。
          pronunciation: konbu dashi dake de tsukuremasu
          meaning: We can make it with kelp stock alone.
          suitability: unknown
        - target: だしには必ずかつおが入ります。
          pronunciation: dashi ni wa kanarazu katsuo ga hairimasu
          meaning: Our stock always contains bonito.
          suitability: unsuitable
        - target: できるかどうか、料理長に聞いてみます。
          pronunciation: dekiru ka dō ka, ryōrichō ni kiite mimasu
          meaning: I’ll have to ask the chef whether we can.
          suitability: unknown
    vegetarian-lard:
      dietaryRestriction: vegetarian
      target: ラードやゼラチン、ハムなども入っていませんか？
      pronunciation: rādo ya zerachin, hamu nado mo haitte imasen ka
      english: Is it also free of lard, gelatine and things like ham?
      responses:
        - target: 肉由来のものは入っていません。
          pronunciation: niku yurai no mono wa haitte imasen
          meaning: It contains nothing made from meat.
          suitability: unknown
        - target: ベーコンが少し入っています。
          pronunciation: bēkon ga sukoshi haitte imasu
          meaning: It contains a little bacon.
          suitability: unsuitable
        - target: 細かい材料までは分かりません。
          pronunciation: komakai zairyō made wa wakarimasen
          meaning: I don’t know the minor ingredients.
          suitability: unknown
    vegan:
      dietaryRestriction: vegan
      target: ヴィーガンで、肉、魚介、卵、乳製品、蜂蜜は食べません。この料理は植物性だけですか？
      pronunciation: vīgan de, niku, gyokai, tamago, nyūseihin, hachimitsu wa tabemasen. kono ryōri wa shokubutsusei dake desu ka
      english: I’m vegan and eat no meat, seafood, egg, dairy or honey. Is this dish entirely plant-based?
      responses:
        - target: だしも含めて、すべて植物性です。
          pronunciation: dashi mo fukumete, subete shokubutsusei desu
          meaning: It’s all plant-based, including the stock.
          suitability: unknown
        - target: 動物性の材料が入っています。
          pronunciation: dōbutsusei no zairyō ga haitte imasu
          meaning: It contains animal ingredients.
          suitability: unsuitable
        - target: すべて植物性かは分かりません。
          pronunciation: subete shokubutsusei ka wa wakarimasen
          meaning: I don’t know whether it’s all plant-based.
          suitability: unknown
    vegan-adapt:
      dietaryRestriction: vegan
      target: かつお節やマヨネーズなど、動物性のものを全部抜けますか？
      pronunciation: katsuobushi ya mayonēzu nado, dōbutsusei no mono o zenbu nukemasu ka
      audioText: かつおぶしやマヨネーズなど、動物性のものを全部抜けますか？
      english: Can you leave out everything from animals, such as bonito flakes and mayonnaise?
      responses:
        - target: 動物性のものは全部抜いて作れます。
          pronunciation: dōbutsusei no mono wa zenbu nuite tsukuremasu
          meaning: We can make it with no animal products.
          suitability: unknown
        - target: 魚のだしが入っていて抜けません。
          pronunciation: sakana no dashi ga haitte ite nukemasen
          meaning: It has fish stock that we can’t leave out.
          suitability: unsuitable
        - target: 全部抜けるか、厨房に聞かないと分かりません。
          pronunciation: zenbu nukeru ka, chūbō ni kikanai to wakarimasen
          meaning: I don’t know without asking the kitchen.
          suitability: unknown
  Halal and kosher:
    halal:
      dietaryRestriction: halal
      target: イスラム教徒で、豚肉、アルコール、ハラールでない肉は口にできません。この料理はハラールですか？
      pronunciation: isuramu kyōto de, butaniku, arukōru, harāru de nai niku wa kuchi ni dekimasen. kono ryōri wa harāru desu ka
      english: I’m Muslim and can’t have pork, alcohol or non-halal meat. Is this dish halal?
      responses:
        - target: 肉も調味料もハラール認証のものです。
          pronunciation: niku mo chōmiryō mo harāru ninshō no mono desu
          meaning: Both the meat and the seasonings are certified halal.
          suitability: unknown
        - target: この料理はハラールではありません。
          pronunciation: kono ryōri wa harāru de wa arimasen
          meaning: This dish is not halal.
          suitability: unsuitable
        - target: ハラールかどうか分かりません。
          pronunciation: harāru ka dō ka wakarimasen
          meaning: I don’t know whether it’s halal.
          suitability: unknown
    halal-mirin:
      dietaryRestriction: halal
      target: みりんや料理酒、豚のエキスは使っていますか？
      pronunciation: mirin ya ryōrishu, buta no ekisu wa tsukatte imasu ka
      audioText: みりんやりょうりしゅ、豚のエキスは使っていますか？
      english: Do you use mirin, cooking sake or pork extract?
      responses:
        - target: お酒も豚も一切使っていません。
          pronunciation: osake mo buta mo issai tsukatte imasen
          meaning: We use no alcohol or pork at all.
          suitability: unknown
        - target: たれにみりんが入っています。
          pronunciation: tare ni mirin ga haitte imasu
          meaning: There’s mirin, a rice wine, in the sauce.
          suitability: unsuitable
        - target: 調味料の成分は分かりません。
          pronunciation: chōmiryō no seibun wa wakarimasen
          meaning: I don’t know what the seasonings contain.
          suitability: unknown
    kosher:
      dietaryRestriction: kosher
      target: ユダヤ教の決まりで、コーシャの食品しか食べられません。これはコーシャ認証がありますか？
      pronunciation: yudayakyō no kimari de, kōsha no shokuhin shika taberaremasen. kore wa kōsha ninshō ga arimasu ka
      english: Under Jewish law I can eat only kosher food. Is this certified kosher?
      responses:
        - target: コーシャ認証を受けています。
          pronunciation: kōsha ninshō o ukete imasu
          meaning: It is certified kosher.
          suitability: unknown
        - target: コーシャ認証はありません。
          pronunciation: kōsha ninshō wa arimasen
          meaning: It is not certified kosher.
          suitability: unsuitable
        - target: 認証があるかどうか分かりません。
          pronunciation: ninshō ga aru ka dō ka wakarimasen
          meaning: I don’t know whether it’s certified.
          suitability: unknown
    kosher-fish:
      dietaryRestriction: kosher
      target: 肉や、えび、貝、うなぎなどは使わず、うろことひれのある魚だけの料理ですか？
      pronunciation: niku ya, ebi, kai, unagi nado wa tsukawazu, uroko to hire no aru sakana dake no ryōri desu ka
      english: Is it made only with fish that has scales and fins, with no meat, shellfish or eel?
      responses:
        - target: 鮭だけです。うろこもひれもある魚です。
          pronunciation: sake dake desu. uroko mo hire mo aru sakana desu
          audioText: サケだけです。うろこもひれもある魚です。
          meaning: It’s only salmon, which has both scales and fins.
          suitability: unknown
        - target: 貝のだしが入っています。
          pronunciation: kai no dashi ga haitte imasu
          meaning: It contains shellfish stock.
          suitability: unsuitable
        - target: 魚の種類が分かりません。
          pronunciation: sakana no shurui ga wakarimasen
          meaning: I don’t know what kind of fish it is.
          suitability: unknown
  Any allergy:
    any-allergies:
      speakerRole: staff
      target: アレルギーや苦手な食材はございますか？
      pronunciation: arerugī ya nigate na shokuzai wa gozaimasu ka
      english: Do you have any allergies or dislikes?
      responses:
        - target: アレルギーがあります。これを見てください。
          pronunciation: arerugī ga arimasu. kore o mite kudasai
          meaning: I have an allergy. Please read this.
        - target: 何でも食べられます。
          pronunciation: nan de mo taberaremasu
          audioText: なんでも食べられます。
          meaning: I can eat anything.
    chart:
      target: アレルゲンの一覧表はありますか？
      pronunciation: arerugen no ichiranhyō wa arimasu ka
      english: Do you have an allergen chart?
      responses:
        - target: はい、丸の付いた材料が入っています。
          pronunciation: hai, maru no tsuita zairyō ga haitte imasu
          meaning: Yes. A circle means the dish contains that ingredient.
        - target: 一覧はご用意しておりません。
          pronunciation: ichiran wa goyōi shite orimasen
          meaning: We don’t have one.
    serious:
      target: 少量でも命に関わります。料理する方に伝えてください。
      pronunciation: shōryō de mo inochi ni kakawarimasu. ryōri suru kata ni tsutaete kudasai
      audioText: 少量でも命に関わります。料理するかたに伝えてください。
      english: Even a trace could kill me. Please tell the cook.
      responses:
        - target: この画面を厨房に見せてきます。
          pronunciation: kono gamen o chūbō ni misete kimasu
          meaning: I’ll show this screen to the kitchen.
        - target: 安全をお約束できないので、お出しできません。
          pronunciation: anzen o oyakusoku dekinai node, odashi dekimasen
          meaning: We can’t promise it’s safe, so we can’t serve it.
    buckwheat:
      target: そばアレルギーです。そば粉やそばのゆで汁は使っていますか？
      pronunciation: soba arerugī desu. sobako ya soba no yudejiru wa tsukatte imasu ka
      audioText: そばアレルギーです。そばこやそばのゆでじるは使っていますか？
      english: I’m allergic to buckwheat. Do you use buckwheat flour or soba cooking water?
      responses:
        - target: 当店ではそばを扱っていません。
          pronunciation: tōten de wa soba o atsukatte imasen
          meaning: We have no buckwheat on the premises.
        - target: うどんもそばと同じ釜でゆでています。
          pronunciation: udon mo soba to onaji kama de yudete imasu
          meaning: The udon is boiled in the same pot as the soba.
        - target: そば粉が入っているか分かりません。
          pronunciation: sobako ga haitte iru ka wakarimasen
          audioText: そばこが入っているか分かりません。
          meaning: I don’t know whether it has buckwheat flour.
