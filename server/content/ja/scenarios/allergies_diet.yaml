note: >-
  Show the sentence before you sit down, and give staff time to ask the kitchen. Dashi, a fish stock, is in most savoury dishes; soy sauce
  normally contains wheat as well as soya; and mirin, a sweet rice wine, is in most sauces. Restaurants need not list allergens and may
  decline to serve you if unsure; take an uncertain answer as a no.
sections:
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
        - target: '{food}のアレルギーがあります。'
          pronunciation: '{food} no arerugī ga arimasu'
          meaning: I’m allergic to {food}.
          slots: {food: food}
    chart:
      intent: ask_allergen_list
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
    state-food-allergy:
      intent: state_food_allergy
      target: '{food}に重度のアレルギーがあります。これに微量でも入っていますか？'
      pronunciation: '{food} ni jūdo no arerugī ga arimasu. kore ni biryō de mo haitte imasu ka'
      english: I have a severe allergy to {food}. Does this contain any, even traces?
      slots: {food: food}
      responses:
        - target: 入っていません。微量の混入もありません。
          pronunciation: haitte imasen. biryō no konnyū mo arimasen
          meaning: It contains none, not even traces.
        - target: 入っています。召し上がらないでください。
          pronunciation: haitte imasu. meshiagaranaide kudasai
          meaning: It does contain some. Please don’t eat it.
        - target: 分かりません。厨房に確認します。
          pronunciation: wakarimasen. chūbō ni kakunin shimasu
          meaning: I don’t know. I’ll check with the kitchen.
    state-child-food-allergy:
      intent: state_child_food_allergy
      target: うちの子は{food}に重度のアレルギーがあります。これに微量でも入っていますか？
      pronunciation: uchi no ko wa {food} ni jūdo no arerugī ga arimasu. kore ni biryō de mo haitte imasu ka
      english: My child has a severe allergy to {food}. Does this contain any, even traces?
      slots: {food: food=egg}
      responses:
        - target: 入っていません。微量の混入もありません。
          pronunciation: haitte imasen. biryō no konnyū mo arimasen
          meaning: It contains none, not even traces.
        - target: 入っています。お子様にはあげないでください。
          pronunciation: haitte imasu. okosama ni wa agenaide kudasai
          meaning: It does contain some. Please don’t give it to your child.
        - target: 分かりません。厨房に確認します。
          pronunciation: wakarimasen. chūbō ni kakunin shimasu
          meaning: I don’t know. I’ll check with the kitchen.
    ask-dish-ingredients:
      intent: ask_dish_ingredients
      target: この料理には何が入っていますか？
      pronunciation: kono ryōri ni wa nani ga haitte imasu ka
      audioText: この料理にはなにが入っていますか？
      english: What’s in this dish?
      responses:
        - target: 材料を書いてお持ちします。
          pronunciation: zairyō o kaite omochi shimasu
          meaning: I’ll bring you the ingredients in writing.
        - target: 避けたい食材はございますか？
          pronunciation: saketai shokuzai wa gozaimasu ka
          meaning: Is there something you need to avoid?
          answers:
            - target: '{food}のアレルギーがあります。'
              pronunciation: '{food} no arerugī ga arimasu'
              english: I’m allergic to {food}.
              slots: {food: food}
            - target: '{food}は口にしません。'
              pronunciation: '{food} wa kuchi ni shimasen'
              english: I don’t eat {food}.
              slots: {food: food=pork}
    ask-contains-food:
      intent: ask_contains_food
      target: これに{food}は入っていますか？
      pronunciation: kore ni {food} wa haitte imasu ka
      english: Does this contain {food}?
      slots: {food: food=milk}
      responses:
        - target: はい、入っています。
          pronunciation: hai, haitte imasu
          meaning: Yes, it does.
        - target: 材料としては使っていません。
          pronunciation: zairyō to shite wa tsukatte imasen
          meaning: It isn’t used as an ingredient.
        - target: 分かりません。厨房に確認します。
          pronunciation: wakarimasen. chūbō ni kakunin shimasu
          meaning: I don’t know. I’ll check with the kitchen.
    state-food-intolerance:
      intent: state_food_intolerance
      target: 食物不耐症で、{food}を口にすると具合が悪くなります。
      pronunciation: shokumotsu futaishō de, {food} o kuchi ni suru to guai ga waruku narimasu
      audioText: しょくもつふたいしょうで、{food}を口にすると具合が悪くなります。
      english: I have an intolerance to {food}, and get ill if I have any.
      slots: {food: food=onion}
      responses:
        - target: 入っていない料理を確認します。
          pronunciation: haitte inai ryōri o kakunin shimasu
          meaning: I’ll check which dishes don’t have any.
        - target: 少量でもだめですか？
          pronunciation: shōryō de mo dame desu ka
          meaning: Is even a little a problem?
          answers:
            - target: 少量でも食べられません。
              pronunciation: shōryō de mo taberaremasen
              english: I can’t eat even a little.
            - target: 少量なら食べられます。
              pronunciation: shōryō nara taberaremasu
              english: I can eat a little.
    state-food-avoided:
      intent: state_food_avoided
      target: '{food}は口にしません。'
      pronunciation: '{food} wa kuchi ni shimasen'
      english: I don’t eat {food}.
      slots: {food: food=pork}
      responses:
        - target: だしや調味料に入っているものも避けますか？
          pronunciation: dashi ya chōmiryō ni haitte iru mono mo sakemasu ka
          meaning: Do you avoid it in stock and seasonings too?
          answers:
            - target: はい、すべて避けています。
              pronunciation: hai, subete sakete imasu
              english: Yes, I avoid all of it.
            - target: だしや調味料なら大丈夫です。
              pronunciation: dashi ya chōmiryō nara daijōbu desu
              english: In stock or seasonings it’s fine.
        - target: 抜きにできるか聞いてきます。
          pronunciation: nuki ni dekiru ka kiite kimasu
          meaning: I’ll ask whether we can leave it out.
    ask-clean-utensils:
      intent: ask_clean_utensils
      target: きれいに洗った鍋、まな板、調理器具を使ってもらえますか？
      pronunciation: kirei ni aratta nabe, manaita, chōri kigu o tsukatte moraemasu ka
      english: Can you use freshly washed pans, boards and utensils?
      responses:
        - target: はい、洗ったものを使います。
          pronunciation: hai, aratta mono o tsukaimasu
          meaning: Yes, we’ll use washed ones.
        - target: 申し訳ありません、完全には分けられません。
          pronunciation: mōshiwake arimasen, kanzen ni wa wakeraremasen
          meaning: I’m sorry, we can’t keep things completely separate.
    ask-check-with-chef:
      intent: ask_check_with_chef
      target: 料理長に確認していただけますか？
      pronunciation: ryōrichō ni kakunin shite itadakemasu ka
      english: Could you check with the chef?
      responses:
        - target: はい、すぐ聞いてまいります。
          pronunciation: hai, sugu kiite mairimasu
          meaning: Yes, I’ll ask right away.
        - target: ここでは調理していないので、確認できません。
          pronunciation: koko de wa chōri shite inai node, kakunin dekimasen
          meaning: It isn’t cooked here, so we can’t check.
  Coeliac disease:
    coeliac:
      dietaryRestriction: coeliac
      target: セリアック病で、小麦、大麦、ライ麦、オーツ麦は食べられません。この料理に微量でも入っていますか？
      pronunciation: seriakkubyō de, komugi, ōmugi, raimugi, ōtsu mugi wa taberaremasen. kono ryōri ni biryō de mo haitte imasu ka
      english: I have coeliac disease and can’t eat wheat, barley, rye or oats. Are they in this dish, even traces?
      responses:
        - target: 調味料も含めて、麦は入っていません。微量の混入もありません。
          pronunciation: chōmiryō mo fukumete, mugi wa haitte imasen. biryō no konnyū mo arimasen
          meaning: It has none of those grains, even in the seasonings, and no traces.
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
    ask-gluten-free-options:
      intent: ask_gluten_free_options
      dietaryRestriction: gluten
      target: 小麦入りの醤油も使っていない、グルテンフリーの料理はありますか？
      pronunciation: komugi iri no shōyu mo tsukatte inai, guruten furī no ryōri wa arimasu ka
      audioText: 小麦いりの醤油も使っていない、グルテンフリーの料理はありますか？
      english: Do you have gluten-free dishes, with no wheat-based soy sauce either?
      responses:
        - target: ございますが、ほかの料理と同じ調理場で作っています。
          pronunciation: gozaimasu ga, hoka no ryōri to onaji chōriba de tsukutte imasu
          meaning: We do, but they’re made in the same kitchen as the other dishes.
          suitability: unknown
        - target: どの料理にも小麦入りの醤油を使っています。
          pronunciation: dono ryōri ni mo komugi iri no shōyu o tsukatte imasu
          audioText: どの料理にも小麦いりの醤油を使っています。
          meaning: Every dish has soy sauce made with wheat.
          suitability: unsuitable
  Wheat and buckwheat:
    buckwheat:
      dietaryRestriction: buckwheat
      target: そばアレルギーです。これに、そば粉やそばのゆで汁は微量でも入っていますか？
      pronunciation: soba arerugī desu. kore ni, sobako ya soba no yudejiru wa biryō de mo haitte imasu ka
      audioText: そばアレルギーです。これに、そばこやそばのゆでじるは微量でも入っていますか？
      english: I’m allergic to buckwheat. Is there any buckwheat flour or soba cooking water in this, even traces?
      responses:
        - target: 当店ではそばを扱っていないので、微量の混入もありません。
          pronunciation: tōten de wa soba o atsukatte inai node, biryō no konnyū mo arimasen
          meaning: We have no buckwheat on the premises, so there are not even traces.
          suitability: unknown
        - target: うどんもそばと同じ釜でゆでています。
          pronunciation: udon mo soba to onaji kama de yudete imasu
          meaning: The udon is boiled in the same pot as the soba.
          suitability: unsuitable
        - target: そば粉が入っているか分かりません。
          pronunciation: sobako ga haitte iru ka wakarimasen
          audioText: そばこが入っているか分かりません。
          meaning: I don’t know whether it has buckwheat flour.
          suitability: unknown
    wheat:
      dietaryRestriction: wheat
      target: 小麦アレルギーで、普通の醤油も食べられません。この料理に小麦は微量でも入っていますか？
      pronunciation: komugi arerugī de, futsū no shōyu mo taberaremasen. kono ryōri ni komugi wa biryō de mo haitte imasu ka
      english: I’m allergic to wheat, including ordinary soy sauce. Is there wheat in this dish, even traces?
      responses:
        - target: 調味料も含めて、小麦は入っていません。微量の混入もありません。
          pronunciation: chōmiryō mo fukumete, komugi wa haitte imasen. biryō no konnyū mo arimasen
          meaning: It has no wheat, even in the seasonings, and no traces.
          suitability: unknown
        - target: 醤油に小麦が入っています。
          pronunciation: shōyu ni komugi ga haitte imasu
          meaning: There’s wheat in the soy sauce.
          suitability: unsuitable
        - target: 小麦が入っているか分かりません。
          pronunciation: komugi ga haitte iru ka wakarimasen
          meaning: I don’t know whether it contains wheat.
          suitability: unknown
  Peanuts and tree nuts:
    peanuts:
      dietaryRestriction: peanuts
      target: 重度のピーナッツアレルギーがあります。この料理に落花生は微量でも入っていますか？
      pronunciation: jūdo no pīnattsu arerugī ga arimasu. kono ryōri ni rakkasei wa biryō de mo haitte imasu ka
      english: I have a severe peanut allergy. Are there peanuts in this dish, even traces?
      responses:
        - target: 落花生は入っていません。微量の混入もありません。
          pronunciation: rakkasei wa haitte imasen. biryō no konnyū mo arimasen
          meaning: It has no peanuts, not even traces.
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
      target: くるみ、カシューナッツ、アーモンドなど、ナッツ類のアレルギーです。これに微量でも入っていますか？
      pronunciation: kurumi, kashū nattsu, āmondo nado, nattsurui no arerugī desu. kore ni biryō de mo haitte imasu ka
      english: I’m allergic to tree nuts such as walnuts, cashews and almonds. Are there any in this, even traces?
      responses:
        - target: ナッツ類は入っていません。微量の混入もありません。
          pronunciation: nattsurui wa haitte imasen. biryō no konnyū mo arimasen
          meaning: It has no nuts, not even traces.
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
      target: 牛乳アレルギーがあります。この料理に乳製品は微量でも入っていますか？
      pronunciation: gyūnyū arerugī ga arimasu. kono ryōri ni nyūseihin wa biryō de mo haitte imasu ka
      english: I have a milk allergy. Is there any dairy in this dish, even traces?
      responses:
        - target: 乳製品は入っていません。微量の混入もありません。
          pronunciation: nyūseihin wa haitte imasen. biryō no konnyū mo arimasen
          meaning: It has no dairy, not even traces.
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
      target: 卵アレルギーがあります。この料理に卵は微量でも入っていますか？
      pronunciation: tamago arerugī ga arimasu. kono ryōri ni tamago wa biryō de mo haitte imasu ka
      english: I have an egg allergy. Is there egg in this dish, even traces?
      responses:
        - target: 卵は入っていません。微量の混入もありません。
          pronunciation: tamago wa haitte imasen. biryō no konnyū mo arimasen
          meaning: It has no egg, not even traces.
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
    ask-lactose-free-options:
      intent: ask_lactose_free_options
      dietaryRestriction: lactose
      target: 乳糖の入っていないものはありますか？
      pronunciation: nyūtō no haitte inai mono wa arimasu ka
      english: Do you have anything lactose-free?
      responses:
        - target: 乳製品を使わないものをお調べします。
          pronunciation: nyūseihin o tsukawanai mono o oshirabe shimasu
          meaning: I’ll check which are made without dairy.
          suitability: unknown
        - target: どれも牛乳を使っています。
          pronunciation: dore mo gyūnyū o tsukatte imasu
          meaning: They’re all made with milk.
          suitability: unsuitable
  Fish and shellfish:
    fish:
      dietaryRestriction: fish
      target: 魚アレルギーで、魚のだしも食べられません。この料理に魚は微量でも入っていますか？
      pronunciation: sakana arerugī de, sakana no dashi mo taberaremasen. kono ryōri ni sakana wa biryō de mo haitte imasu ka
      audioText: さかなアレルギーで、さかなのだしも食べられません。この料理にさかなは微量でも入っていますか？
      english: I’m allergic to fish, including fish stock. Is there fish in this dish, even traces?
      responses:
        - target: 魚も魚のだしも入っていません。微量の混入もありません。
          pronunciation: sakana mo sakana no dashi mo haitte imasen. biryō no konnyū mo arimasen
          audioText: さかなもさかなのだしも入っていません。微量の混入もありません。
          meaning: It has neither fish nor fish stock, not even traces.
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
      target: えび、かに、貝類、いか、たこのアレルギーがあります。この料理に微量でも入っていますか？
      pronunciation: ebi, kani, kairui, ika, tako no arerugī ga arimasu. kono ryōri ni biryō de mo haitte imasu ka
      english: I’m allergic to shellfish, including prawns, crab, clams, squid and octopus. Are any in this dish, even traces?
      responses:
        - target: エキスも含めて、どれも入っていません。微量の混入もありません。
          pronunciation: ekisu mo fukumete, dore mo haitte imasen. biryō no konnyū mo arimasen
          meaning: It has none of them, even as extract, and no traces.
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
      target: ごまアレルギーがあります。この料理にごまは微量でも入っていますか？
      pronunciation: goma arerugī ga arimasu. kono ryōri ni goma wa biryō de mo haitte imasu ka
      english: I have a sesame allergy. Is there sesame in this dish, even traces?
      responses:
        - target: ごまもごま油も入っていません。微量の混入もありません。
          pronunciation: goma mo gomaabura mo haitte imasen. biryō no konnyū mo arimasen
          audioText: ごまもごまあぶらも入っていません。微量の混入もありません。
          meaning: It has neither sesame nor sesame oil, not even traces.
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
      target: 大豆アレルギーで、醤油、味噌、豆腐も食べられません。この料理に大豆は微量でも入っていますか？
      pronunciation: daizu arerugī de, shōyu, miso, tōfu mo taberaremasen. kono ryōri ni daizu wa biryō de mo haitte imasu ka
      english: I’m allergic to soya, including soy sauce, miso and tofu. Is there soya in this dish, even traces?
      responses:
        - target: 大豆は入っていません。微量の混入もありません。
          pronunciation: daizu wa haitte imasen. biryō no konnyū mo arimasen
          meaning: It has no soya, not even traces.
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
    ask-vegetarian-options:
      intent: ask_vegetarian_options
      dietaryRestriction: vegetarian
      target: 肉も魚も、そのだしも使わないベジタリアン料理はありますか？
      pronunciation: niku mo sakana mo, sono dashi mo tsukawanai bejitarian ryōri wa arimasu ka
      audioText: 肉もさかなも、そのだしも使わないベジタリアン料理はありますか？
      english: Do you have vegetarian dishes, with no meat, fish or their stock?
      responses:
        - target: この印の料理がベジタリアン向けです。
          pronunciation: kono shirushi no ryōri ga bejitarianmuke desu
          audioText: このしるしの料理がベジタリアン向けです。
          meaning: The dishes with this mark are for vegetarians.
          suitability: unknown
        - target: どの料理にも魚のだしを使っています。
          pronunciation: dono ryōri ni mo sakana no dashi o tsukatte imasu
          audioText: どの料理にもさかなのだしを使っています。
          meaning: Every dish is made with fish dashi.
          suitability: unsuitable
    ask-vegan-options:
      intent: ask_vegan_options
      dietaryRestriction: vegan
      target: 動物性のものを一切使わないヴィーガン料理はありますか？
      pronunciation: dōbutsusei no mono o issai tsukawanai vīgan ryōri wa arimasu ka
      english: Do you have vegan dishes, with no animal products at all?
      responses:
        - target: ヴィーガンのメニューをお持ちします。
          pronunciation: vīgan no menyū o omochi shimasu
          meaning: I’ll bring the vegan menu.
          suitability: unknown
        - target: 申し訳ありません、ご用意がございません。
          pronunciation: mōshiwake arimasen, goyōi ga gozaimasen
          meaning: I’m sorry, we have none.
          suitability: unsuitable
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
    ask-halal-options:
      intent: ask_halal_options
      dietaryRestriction: halal
      target: ハラールの料理はありますか？
      pronunciation: harāru no ryōri wa arimasu ka
      english: Do you have halal food?
      responses:
        - target: ハラールのメニューをお持ちします。
          pronunciation: harāru no menyū o omochi shimasu
          meaning: I’ll bring the halal menu.
          suitability: unknown
        - target: ハラールには対応しておりません。
          pronunciation: harāru ni wa taiō shite orimasen
          meaning: We don’t cater for halal.
          suitability: unsuitable
    ask-kosher-options:
      intent: ask_kosher_options
      dietaryRestriction: kosher
      target: ユダヤ教のコーシャの料理はありますか？
      pronunciation: yudayakyō no kōsha no ryōri wa arimasu ka
      english: Do you have kosher food?
      responses:
        - target: 認証のある商品があるか調べます。
          pronunciation: ninshō no aru shōhin ga aru ka shirabemasu
          meaning: I’ll see whether we have anything certified.
          suitability: unknown
        - target: コーシャには対応しておりません。
          pronunciation: kōsha ni wa taiō shite orimasen
          meaning: We don’t cater for kosher.
          suitability: unsuitable
