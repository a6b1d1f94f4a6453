Noodles:
  ramen:
    target: ラーメン
    pronunciation: rāmen
    english: ramen
    description: Wheat noodles in a meat or fish broth, usually topped with sliced pork.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, alcohol]
  shoyu_ramen:
    target: 醤油ラーメン
    pronunciation: shōyu rāmen
    audioText: しょうゆらーめん
    english: soy sauce ramen
    description: Ramen in a clear brown broth seasoned with soy sauce.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, alcohol]
  miso_ramen:
    target: 味噌ラーメン
    pronunciation: miso rāmen
    audioText: みそらーめん
    english: miso ramen
    description: Ramen in a rich miso broth, often with mince and bean sprouts.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, sesame, alcohol]
  shio_ramen:
    target: 塩ラーメン
    pronunciation: shio rāmen
    audioText: しおらーめん
    english: salt ramen
    description: Ramen in a pale, salt-seasoned broth.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, molluscs, alcohol]
  tonkotsu_ramen:
    target: 豚骨ラーメン
    pronunciation: tonkotsu rāmen
    audioText: とんこつらーめん
    english: pork-bone ramen
    description: Thin noodles in a creamy broth of long-boiled pork bones.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, sesame, alcohol]
  chuka_soba:
    target: 中華そば
    pronunciation: chūka soba
    audioText: ちゅうかそば
    english: old-style ramen
    description: Wheat noodles in a light soy broth with pork and bamboo shoots.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, alcohol]
  chashumen:
    target: チャーシューメン
    pronunciation: chāshūmen
    english: ramen with extra pork
    description: Ramen covered with slices of braised pork.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, alcohol]
  tsukemen:
    target: つけ麺
    pronunciation: tsukemen
    audioText: つけめん
    english: dipping noodles
    description: Thick noodles to dip in a strong pork and fish broth.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, alcohol]
  tantanmen:
    target: 担々麺
    pronunciation: tantanmen
    audioText: たんたんめん
    english: spicy sesame ramen
    description: Noodles in a chilli and sesame broth with minced pork.
    usualIngredients: [gluten, egg, soy, meat, pork, sesame, peanuts, alcohol]
  abura_soba:
    target: 油そば
    pronunciation: abura soba
    audioText: あぶらそば
    english: brothless ramen
    description: Wheat noodles to toss in oil and soy sauce, with pork.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, sesame, alcohol]
  hiyashi_chuka:
    target: 冷やし中華
    pronunciation: hiyashi chūka
    audioText: ひやしちゅうか
    english: chilled ramen
    description: Cold noodles with ham, omelette and cucumber in a tangy dressing.
    usualIngredients: [gluten, egg, soy, meat, pork, sesame, mustard]
  chanpon:
    target: ちゃんぽん
    pronunciation: chanpon
    english: Nagasaki noodle soup
    description: Noodles simmered with pork, seafood and cabbage.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, crustaceans, molluscs, milk, alcohol]
  sara_udon:
    target: 皿うどん
    pronunciation: sara udon
    audioText: さらうどん
    english: crisp noodles
    description: Fried noodles under a thick pork, seafood and vegetable sauce.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, crustaceans, molluscs, alcohol]
  yakisoba:
    target: 焼きそば
    pronunciation: yakisoba
    audioText: やきそば
    english: fried noodles
    description: Wheat noodles fried with pork and cabbage in brown sauce.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, celery, molluscs]
  kake_udon:
    target: かけうどん
    pronunciation: kake udon
    english: plain udon
    description: Thick wheat noodles in hot fish dashi.
    usualIngredients: [gluten, soy, fish, alcohol]
  kitsune_udon:
    target: きつねうどん
    pronunciation: kitsune udon
    english: udon with fried tofu
    description: Udon in dashi under a sheet of sweet fried tofu.
    usualIngredients: [gluten, soy, fish, alcohol]
  niku_udon:
    target: 肉うどん
    pronunciation: niku udon
    audioText: にくうどん
    english: udon with meat
    description: Udon in dashi with sweet simmered beef or pork.
    usualIngredients: [gluten, soy, fish, meat, pork, alcohol]
  kare_udon:
    target: カレーうどん
    pronunciation: karē udon
    english: curry udon
    description: Udon in a curry and dashi soup with meat.
    usualIngredients: [gluten, soy, fish, meat, pork, milk, alcohol, celery]
  nabeyaki_udon:
    target: 鍋焼きうどん
    pronunciation: nabeyaki udon
    audioText: なべやきうどん
    english: hotpot udon
    description: Udon served bubbling with egg, chicken and prawn tempura.
    usualIngredients: [gluten, soy, fish, egg, crustaceans, meat, alcohol]
  bukkake_udon:
    target: ぶっかけうどん
    pronunciation: bukkake udon
    english: udon with strong sauce
    description: Udon with a little concentrated dashi poured over.
    usualIngredients: [gluten, soy, fish, alcohol]
  kamaage_udon:
    target: 釜揚げうどん
    pronunciation: kamaage udon
    audioText: かまあげうどん
    english: udon from the pot
    description: Udon in its hot cooking water, with a dipping sauce.
    usualIngredients: [gluten, soy, fish, alcohol]
  miso_nikomi_udon:
    target: 味噌煮込みうどん
    pronunciation: miso nikomi udon
    audioText: みそにこみうどん
    english: miso-stewed udon
    description: Nagoya’s firm udon stewed in dark miso with chicken and egg.
    usualIngredients: [gluten, soy, fish, egg, meat, alcohol]
  kishimen:
    target: きしめん
    pronunciation: kishimen
    english: flat udon
    description: Nagoya’s ribbon noodles in dashi with bonito flakes.
    usualIngredients: [gluten, soy, fish, alcohol, egg]
  hoto:
    target: ほうとう
    pronunciation: hōtō
    english: noodle and pumpkin stew
    description: Yamanashi’s wide noodles stewed in miso, often with pork.
    usualIngredients: [gluten, soy, fish, meat, pork, alcohol]
  zaru_soba:
    target: ざるそば
    pronunciation: zaru soba
    english: cold soba
    description: Chilled buckwheat noodles with nori and a dipping sauce.
    usualIngredients: [buckwheat, gluten, soy, fish, alcohol, mustard]
  kake_soba:
    target: かけそば
    pronunciation: kake soba
    english: hot soba
    description: Buckwheat noodles in hot fish dashi.
    usualIngredients: [buckwheat, gluten, soy, fish, alcohol]
  tenpura_soba:
    target: 天ぷらそば
    pronunciation: tenpura soba
    audioText: てんぷらそば
    english: soba with tempura
    description: Hot buckwheat noodles topped with prawn tempura.
    usualIngredients: [buckwheat, gluten, soy, fish, crustaceans, egg, alcohol]
  kamo_nanban:
    target: 鴨南蛮
    pronunciation: kamo nanban
    audioText: かもなんばん
    english: duck soba
    description: Hot buckwheat noodles with duck and leek.
    usualIngredients: [buckwheat, gluten, soy, fish, meat, alcohol]
  nishin_soba:
    target: にしんそば
    pronunciation: nishin soba
    english: herring soba
    description: Kyoto’s hot buckwheat noodles with sweet simmered herring.
    usualIngredients: [buckwheat, gluten, soy, fish, alcohol]
  somen:
    target: そうめん
    pronunciation: sōmen
    english: thin cold noodles
    description: Very fine chilled wheat noodles with a dipping sauce.
    usualIngredients: [gluten, soy, fish, alcohol]
  okinawa_soba:
    target: 沖縄そば
    pronunciation: okinawa soba
    audioText: おきなわそば
    english: Okinawan noodles
    description: Wheat noodles in pork and bonito broth with stewed pork.
    usualIngredients: [gluten, egg, soy, fish, meat, pork, alcohol]
  reimen:
    target: 冷麺
    pronunciation: reimen
    audioText: れいめん
    english: Korean-style cold noodles
    description: Chewy noodles in cold beef broth with kimchi and egg.
    usualIngredients: [gluten, buckwheat, egg, soy, fish, meat, sesame, crustaceans]
Rice dishes:
  gohan:
    target: ご飯
    pronunciation: gohan
    audioText: ゴハン
    english: rice
    description: A bowl of plain steamed white rice.
  genmai:
    target: 玄米
    pronunciation: genmai
    audioText: げんまい
    english: brown rice
    description: Steamed wholegrain rice.
  onigiri:
    target: おにぎり
    pronunciation: onigiri
    english: rice ball
    description: Pressed rice in nori, often filled with fish or pickled plum.
    usualIngredients: [fish, soy, gluten]
  gyudon:
    target: 牛丼
    pronunciation: gyūdon
    audioText: ぎゅうどん
    english: beef bowl
    description: Thin beef and onion simmered in sweet soy, on rice.
    usualIngredients: [meat, gluten, soy, fish, alcohol]
  butadon:
    target: 豚丼
    pronunciation: butadon
    audioText: ぶたどん
    english: pork bowl
    description: Pork in a sweet soy glaze, on rice.
    usualIngredients: [meat, pork, gluten, soy, alcohol]
  oyakodon:
    target: 親子丼
    pronunciation: oyakodon
    audioText: おやこどん
    english: chicken and egg bowl
    description: Chicken and softly set egg in dashi, on rice.
    usualIngredients: [meat, egg, gluten, soy, fish, alcohol]
  katsudon:
    target: カツ丼
    pronunciation: katsudon
    audioText: かつどん
    english: pork cutlet bowl
    description: A breaded cutlet simmered with egg, on rice.
    usualIngredients: [meat, pork, egg, gluten, soy, fish, milk, alcohol]
  tendon:
    target: 天丼
    pronunciation: tendon
    audioText: てんどん
    english: tempura bowl
    description: Prawn, fish and vegetable tempura with sweet sauce, on rice.
    usualIngredients: [crustaceans, molluscs, egg, gluten, soy, fish, sesame, alcohol]
  kaisendon:
    target: 海鮮丼
    pronunciation: kaisendon
    audioText: かいせんどん
    english: seafood bowl
    description: Assorted raw seafood on rice.
    usualIngredients: [fish, crustaceans, molluscs, egg, gluten, soy, mustard]
  tekkadon:
    target: 鉄火丼
    pronunciation: tekkadon
    audioText: てっかどん
    english: raw tuna bowl
    description: Sliced raw tuna on vinegared rice.
    usualIngredients: [fish, gluten, soy, alcohol, mustard]
  unaju:
    target: うな重
    pronunciation: unajū
    audioText: うなじゅう
    english: eel on rice
    description: Glazed grilled eel on rice in a lacquer box.
    usualIngredients: [fish, gluten, soy, alcohol]
  hitsumabushi:
    target: ひつまぶし
    pronunciation: hitsumabushi
    english: Nagoya eel rice
    description: Chopped grilled eel on rice, eaten plain, with toppings, then with broth.
    usualIngredients: [fish, gluten, soy, alcohol, mustard]
  kare_raisu:
    target: カレーライス
    pronunciation: karē raisu
    english: curry and rice
    description: A thick, mild curry with meat, made from a roux.
    usualIngredients: [meat, pork, gluten, soy, milk, peanuts, celery]
  katsu_kare:
    target: カツカレー
    pronunciation: katsu karē
    english: cutlet curry
    description: Curry and rice with a breaded pork cutlet.
    usualIngredients: [meat, pork, gluten, soy, milk, egg, peanuts, celery]
  supu_kare:
    target: スープカレー
    pronunciation: sūpu karē
    english: soup curry
    description: Sapporo’s thin, spicy curry with chicken and large vegetables.
    usualIngredients: [meat, pork, gluten, soy, milk, fish, celery]
  hayashi_raisu:
    target: ハヤシライス
    pronunciation: hayashi raisu
    english: hashed beef and rice
    description: Beef and onion in a rich brown sauce.
    usualIngredients: [meat, pork, gluten, soy, milk, alcohol, sulphites, celery]
  omuraisu:
    target: オムライス
    pronunciation: omuraisu
    english: rice omelette
    description: Ketchup-fried chicken rice wrapped in an omelette.
    usualIngredients: [meat, egg, milk, gluten, soy, celery]
  chahan:
    target: チャーハン
    pronunciation: chāhan
    english: fried rice
    description: Rice fried with egg, pork and spring onion.
    usualIngredients: [meat, pork, egg, gluten, soy, sesame]
  ochazuke:
    target: お茶漬け
    pronunciation: ochazuke
    audioText: おちゃづけ
    english: rice with tea
    description: Rice with green tea or dashi poured over, often with salmon.
    usualIngredients: [fish, gluten, soy]
  zosui:
    target: 雑炊
    pronunciation: zōsui
    audioText: ぞうすい
    english: rice soup
    description: Rice simmered in stock with egg.
    usualIngredients: [fish, egg, gluten, soy]
  okayu:
    target: おかゆ
    pronunciation: okayu
    english: rice porridge
    description: Rice boiled in water until very soft.
  takikomi_gohan:
    target: 炊き込みご飯
    pronunciation: takikomi gohan
    audioText: タキコミゴハン
    english: seasoned rice
    description: Rice cooked in dashi with chicken and vegetables.
    usualIngredients: [meat, fish, gluten, soy, alcohol]
  kamameshi:
    target: 釜飯
    pronunciation: kamameshi
    audioText: かまめし
    english: pot rice
    description: Rice cooked in its own iron pot with chicken or seafood.
    usualIngredients: [meat, fish, crustaceans, molluscs, gluten, soy, alcohol]
  tamago_kake_gohan:
    target: 卵かけご飯
    pronunciation: tamago kake gohan
    audioText: タマゴカケゴハン
    english: rice with raw egg
    description: Hot rice to mix with raw egg and soy sauce.
    usualIngredients: [egg, gluten, soy]
  sekihan:
    target: 赤飯
    pronunciation: sekihan
    audioText: セキハン
    english: red bean rice
    description: Sticky rice steamed with azuki beans and sprinkled with sesame.
    usualIngredients: [sesame]
  tako_raisu:
    target: タコライス
    pronunciation: tako raisu
    english: taco rice
    description: Okinawa’s spiced mince, cheese and lettuce on rice.
    usualIngredients: [meat, pork, milk, gluten, soy]
  doria:
    target: ドリア
    pronunciation: doria
    english: rice gratin
    description: Rice baked under white sauce and cheese, with meat or prawns.
    usualIngredients: [milk, gluten, meat, pork, crustaceans, soy, celery]
Sushi and sashimi:
  nigiri:
    target: 握り
    pronunciation: nigiri
    audioText: にぎり
    english: hand-pressed sushi
    description: Fingers of vinegared rice topped with seafood and a dab of wasabi.
    usualIngredients: [fish, crustaceans, molluscs, egg, gluten, soy, mustard]
  sashimi:
    target: 刺身
    pronunciation: sashimi
    audioText: さしみ
    english: sashimi
    description: Sliced raw seafood with soy sauce and wasabi.
    usualIngredients: [fish, crustaceans, molluscs, gluten, soy, mustard]
  otsukuri:
    target: お造り
    pronunciation: otsukuri
    audioText: おつくり
    english: sashimi platter
    description: Another name for sliced raw seafood.
    usualIngredients: [fish, crustaceans, molluscs, gluten, soy, mustard]
  chirashizushi:
    target: ちらし寿司
    pronunciation: chirashizushi
    audioText: ちらしずし
    english: scattered sushi
    description: Vinegared rice topped with seafood and omelette.
    usualIngredients: [fish, crustaceans, molluscs, egg, gluten, soy, alcohol, mustard, sulphites, sesame]
  gunkanmaki:
    target: 軍艦巻き
    pronunciation: gunkanmaki
    audioText: ぐんかんまき
    english: battleship sushi
    description: Rice walled with nori to hold roe or sea urchin.
    usualIngredients: [fish, gluten, soy, alcohol]
  temaki:
    target: 手巻き
    pronunciation: temaki
    audioText: てまき
    english: hand roll
    description: A cone of nori filled with rice and fish.
    usualIngredients: [fish, gluten, soy, mustard]
  futomaki:
    target: 太巻き
    pronunciation: futomaki
    audioText: ふとまき
    english: thick roll
    description: A large roll of omelette, gourd, vegetables and fish.
    usualIngredients: [fish, egg, gluten, soy, alcohol, sulphites]
  tekkamaki:
    target: 鉄火巻き
    pronunciation: tekkamaki
    audioText: てっかまき
    english: tuna roll
    description: A thin roll of raw tuna.
    usualIngredients: [fish, mustard]
  kappamaki:
    target: かっぱ巻き
    pronunciation: kappamaki
    audioText: かっぱまき
    english: cucumber roll
    description: A thin roll of cucumber, often with sesame.
    usualIngredients: [sesame]
  kanpyomaki:
    target: かんぴょう巻き
    pronunciation: kanpyōmaki
    audioText: かんぴょうまき
    english: gourd roll
    description: A thin roll of dried gourd simmered in sweet soy.
    usualIngredients: [gluten, soy, fish, sulphites, alcohol]
  inarizushi:
    target: いなり寿司
    pronunciation: inarizushi
    audioText: いなりずし
    english: tofu-pouch sushi
    description: Rice in a pouch of sweet fried tofu.
    usualIngredients: [gluten, soy, fish, sesame, alcohol]
  oshizushi:
    target: 押し寿司
    pronunciation: oshizushi
    audioText: おしずし
    english: pressed sushi
    description: Osaka’s blocks of rice pressed with cured fish or prawn.
    usualIngredients: [fish, crustaceans, egg, gluten, soy]
  sabazushi:
    target: 鯖寿司
    pronunciation: sabazushi
    audioText: さばずし
    english: mackerel sushi
    description: A log of rice topped with vinegared mackerel.
    usualIngredients: [fish]
  kakinohazushi:
    target: 柿の葉寿司
    pronunciation: kakinohazushi
    audioText: カキノハズシ
    english: persimmon-leaf sushi
    description: Nara’s cured mackerel or salmon sushi, wrapped in a leaf that you remove.
    usualIngredients: [fish]
  akami:
    target: 赤身
    pronunciation: akami
    audioText: あかみ
    english: lean tuna
    description: The deep red cut of tuna; of beef, it means lean meat.
    usualIngredients: [fish]
  chutoro:
    target: 中トロ
    pronunciation: chūtoro
    audioText: ちゅうとろ
    english: medium-fatty tuna
    description: Pink, lightly marbled tuna.
    usualIngredients: [fish]
  otoro:
    target: 大トロ
    pronunciation: ōtoro
    audioText: おおとろ
    english: fatty tuna
    description: The richest cut of tuna belly.
    usualIngredients: [fish]
  negitoro:
    target: ねぎとろ
    pronunciation: negitoro
    english: minced tuna
    description: Soft minced raw tuna with spring onion.
    usualIngredients: [fish, soy]
  engawa:
    target: えんがわ
    pronunciation: engawa
    english: flatfish fin
    description: The chewy, rich muscle along a flatfish’s fin.
    usualIngredients: [fish]
  shimesaba:
    target: しめ鯖
    pronunciation: shimesaba
    audioText: しめさば
    english: cured mackerel
    description: Mackerel cured in salt and vinegar.
    usualIngredients: [fish]
  katsuo_no_tataki:
    target: かつおのたたき
    pronunciation: katsuo no tataki
    english: seared bonito
    description: Bonito seared outside and raw inside, with citrus soy.
    usualIngredients: [fish, gluten, soy, alcohol]
  sushi:
    target: 寿司
    pronunciation: sushi
    audioText: すし
    english: sushi
    description: Vinegared rice with seafood or omelette, served with soy sauce and wasabi.
    usualIngredients: [fish, crustaceans, molluscs, egg, gluten, soy, mustard]
Fish:
  maguro:
    target: 鮪
    pronunciation: maguro
    audioText: まぐろ
    english: tuna
    description: Usually served raw.
    usualIngredients: [fish]
  samon:
    target: サーモン
    pronunciation: sāmon
    english: salmon
    description: Farmed salmon, usually served raw.
    usualIngredients: [fish]
  sake:
    target: 鮭
    pronunciation: sake
    audioText: さけ
    english: salmon
    description: Usually salted and grilled.
    usualIngredients: [fish]
  tai:
    target: 鯛
    pronunciation: tai
    audioText: たい
    english: sea bream
    description: A firm white fish, raw or grilled.
    usualIngredients: [fish]
  hirame:
    target: 平目
    pronunciation: hirame
    audioText: ひらめ
    english: flounder
    description: A delicate white flatfish, usually raw.
    usualIngredients: [fish]
  karei:
    target: カレイ
    pronunciation: karei
    english: plaice
    description: A flatfish, usually simmered or fried.
    usualIngredients: [fish]
  buri:
    target: 鰤
    pronunciation: buri
    audioText: ぶり
    english: yellowtail
    description: A rich winter fish, raw or glazed.
    usualIngredients: [fish]
  hamachi:
    target: ハマチ
    pronunciation: hamachi
    english: young yellowtail
    description: A buttery fish, usually raw.
    usualIngredients: [fish]
  kanpachi:
    target: カンパチ
    pronunciation: kanpachi
    english: amberjack
    description: A firm, pale fish, usually raw.
    usualIngredients: [fish]
  aji:
    target: 鯵
    pronunciation: aji
    audioText: あじ
    english: horse mackerel
    description: A small oily fish, raw, dried or fried.
    usualIngredients: [fish]
  saba:
    target: 鯖
    pronunciation: saba
    audioText: さば
    english: mackerel
    description: An oily fish, grilled, cured or simmered.
    usualIngredients: [fish]
  iwashi:
    target: 鰯
    pronunciation: iwashi
    audioText: いわし
    english: sardine
    description: A small oily fish, raw or cooked.
    usualIngredients: [fish]
  sanma:
    target: 秋刀魚
    pronunciation: sanma
    audioText: さんま
    english: Pacific saury
    description: A slim autumn fish grilled whole.
    usualIngredients: [fish]
  katsuo:
    target: 鰹
    pronunciation: katsuo
    audioText: かつお
    english: bonito
    description: A dark red fish related to tuna.
    usualIngredients: [fish]
  kohada:
    target: コハダ
    pronunciation: kohada
    english: gizzard shad
    description: A silver-skinned fish cured in vinegar.
    usualIngredients: [fish]
  sawara:
    target: 鰆
    pronunciation: sawara
    audioText: さわら
    english: Spanish mackerel
    description: A soft, pale fish, usually grilled.
    usualIngredients: [fish]
  suzuki:
    target: スズキ
    pronunciation: suzuki
    english: sea bass
    description: A mild white fish of summer.
    usualIngredients: [fish]
  kinmedai:
    target: 金目鯛
    pronunciation: kinmedai
    audioText: きんめだい
    english: alfonsino
    description: A red-skinned fish, often simmered.
    usualIngredients: [fish]
  nodoguro:
    target: のどぐろ
    pronunciation: nodoguro
    english: blackthroat seaperch
    description: A prized fatty white fish, seared or grilled.
    usualIngredients: [fish]
  gindara:
    target: 銀だら
    pronunciation: gindara
    audioText: ぎんだら
    english: black cod
    description: A rich, flaky fish, often grilled.
    usualIngredients: [fish]
  hokke:
    target: ホッケ
    pronunciation: hokke
    english: Atka mackerel
    description: A large fish, split, dried and grilled.
    usualIngredients: [fish]
  shishamo:
    target: ししゃも
    pronunciation: shishamo
    english: smelt
    description: Small roe-filled fish grilled and eaten whole.
    usualIngredients: [fish]
  ayu:
    target: 鮎
    pronunciation: ayu
    audioText: あゆ
    english: sweetfish
    description: A river fish grilled whole with salt.
    usualIngredients: [fish]
  unagi:
    target: 鰻
    pronunciation: unagi
    audioText: うなぎ
    english: eel
    description: Freshwater eel, usually grilled with a sweet soy glaze.
    usualIngredients: [fish, gluten, soy, alcohol]
  anago:
    target: 穴子
    pronunciation: anago
    audioText: あなご
    english: conger eel
    description: Saltwater eel, usually simmered in sweet soy.
    usualIngredients: [fish, gluten, soy, alcohol]
  hamo:
    target: 鱧
    pronunciation: hamo
    audioText: ハモ
    english: pike conger
    description: Kyoto’s summer fish, finely scored and blanched.
    usualIngredients: [fish]
  fugu:
    target: ふぐ
    pronunciation: fugu
    english: pufferfish
    description: A firm white fish prepared by licensed chefs.
    usualIngredients: [fish]
  shirasu:
    target: しらす
    pronunciation: shirasu
    english: whitebait
    description: Tiny fish, boiled or raw, often caught with tiny shrimp among them.
    usualIngredients: [fish, crustaceans]
  ikura:
    target: いくら
    pronunciation: ikura
    english: salmon roe
    description: Large orange eggs cured in soy sauce.
    usualIngredients: [fish, gluten, soy, alcohol]
  tobiko:
    target: とびこ
    pronunciation: tobiko
    english: flying fish roe
    description: Tiny, crunchy seasoned eggs.
    usualIngredients: [fish, gluten, soy, alcohol]
  kazunoko:
    target: 数の子
    pronunciation: kazunoko
    audioText: かずのこ
    english: herring roe
    description: A firm yellow strip of eggs steeped in dashi.
    usualIngredients: [fish, gluten, soy, alcohol]
  tarako:
    target: たらこ
    pronunciation: tarako
    english: salted pollock roe
    description: Soft pink sacs of eggs.
    usualIngredients: [fish]
  mentaiko:
    target: 明太子
    pronunciation: mentaiko
    audioText: めんたいこ
    english: spicy pollock roe
    description: Fukuoka’s roe marinated with chilli.
    usualIngredients: [fish, gluten, soy, alcohol]
  shirako:
    target: 白子
    pronunciation: shirako
    audioText: しらこ
    english: milt
    description: Creamy cod or pufferfish sperm sacs, usually with citrus soy.
    usualIngredients: [fish, gluten, soy]
  ankimo:
    target: あん肝
    pronunciation: ankimo
    audioText: あんきも
    english: monkfish liver
    description: Steamed liver with citrus soy.
    usualIngredients: [fish, gluten, soy, alcohol]
  ankou:
    target: あんこう
    pronunciation: ankō
    english: monkfish
    description: A soft white winter fish, usually in hotpot.
    usualIngredients: [fish]
Shellfish:
  ebi:
    target: 海老
    pronunciation: ebi
    audioText: えび
    english: prawn
    description: Boiled, grilled, fried or raw.
    usualIngredients: [crustaceans]
  amaebi:
    target: 甘えび
    pronunciation: amaebi
    audioText: あまえび
    english: sweet prawn
    description: A small prawn eaten raw.
    usualIngredients: [crustaceans]
  kurumaebi:
    target: 車海老
    pronunciation: kurumaebi
    audioText: くるまえび
    english: tiger prawn
    description: A large striped prawn.
    usualIngredients: [crustaceans]
  ise_ebi:
    target: 伊勢海老
    pronunciation: ise ebi
    audioText: いせえび
    english: spiny lobster
    description: Served raw, grilled or in soup.
    usualIngredients: [crustaceans]
  sakuraebi:
    target: 桜えび
    pronunciation: sakuraebi
    audioText: さくらえび
    english: sakura shrimp
    description: Tiny pink shrimp eaten whole.
    usualIngredients: [crustaceans]
  shako:
    target: シャコ
    pronunciation: shako
    english: mantis shrimp
    description: Boiled and served on sushi.
    usualIngredients: [crustaceans]
  kani:
    target: 蟹
    pronunciation: kani
    audioText: かに
    english: crab
    description: Usually boiled, grilled or in hotpot.
    usualIngredients: [crustaceans]
  zuwaigani:
    target: ズワイガニ
    pronunciation: zuwaigani
    english: snow crab
    description: A sweet, long-legged winter crab.
    usualIngredients: [crustaceans]
  tarabagani:
    target: タラバガニ
    pronunciation: tarabagani
    english: king crab
    description: A very large crab with meaty legs.
    usualIngredients: [crustaceans]
  kegani:
    target: 毛ガニ
    pronunciation: kegani
    audioText: けがに
    english: hairy crab
    description: A small Hokkaido crab, usually boiled.
    usualIngredients: [crustaceans]
  kanimiso:
    target: かにみそ
    pronunciation: kanimiso
    english: crab innards
    description: The rich brown paste from inside the shell.
    usualIngredients: [crustaceans]
  ika:
    target: イカ
    pronunciation: ika
    english: squid
    description: Raw, grilled or fried.
    usualIngredients: [molluscs]
  hotaruika:
    target: ホタルイカ
    pronunciation: hotaruika
    english: firefly squid
    description: Tiny spring squid eaten whole.
    usualIngredients: [molluscs]
  tako:
    target: タコ
    pronunciation: tako
    english: octopus
    description: Usually boiled and sliced.
    usualIngredients: [molluscs]
  hotate:
    target: 帆立
    pronunciation: hotate
    audioText: ほたて
    english: scallop
    description: Raw or grilled in the shell.
    usualIngredients: [molluscs]
  kaki:
    target: 牡蠣
    pronunciation: kaki
    audioText: かき
    english: oyster
    description: Raw, grilled or fried.
    usualIngredients: [molluscs]
  awabi:
    target: 鮑
    pronunciation: awabi
    audioText: あわび
    english: abalone
    description: A firm shellfish, raw or steamed.
    usualIngredients: [molluscs]
  sazae:
    target: サザエ
    pronunciation: sazae
    english: turban shell
    description: A sea snail, often grilled with soy sauce.
    usualIngredients: [molluscs, gluten, soy]
  asari:
    target: あさり
    pronunciation: asari
    english: clams
    description: Small clams for soup or steaming.
    usualIngredients: [molluscs]
  shijimi:
    target: しじみ
    pronunciation: shijimi
    english: freshwater clams
    description: Tiny clams, usually in miso soup.
    usualIngredients: [molluscs]
  hamaguri:
    target: 蛤
    pronunciation: hamaguri
    audioText: ハマグリ
    english: large clam
    description: Grilled or in clear soup.
    usualIngredients: [molluscs]
  akagai:
    target: 赤貝
    pronunciation: akagai
    audioText: あかがい
    english: ark shell
    description: A red clam eaten raw.
    usualIngredients: [molluscs]
  uni:
    target: うに
    pronunciation: uni
    english: sea urchin
    description: Soft orange roe eaten raw, which may affect people with seafood allergies.
Meat and skewers:
  wagyu:
    target: 和牛
    pronunciation: wagyū
    audioText: わぎゅう
    english: Japanese beef
    description: Heavily marbled beef from native breeds.
    usualIngredients: [meat]
  gyuniku:
    target: 牛肉
    pronunciation: gyūniku
    audioText: ぎゅうにく
    english: beef
    description: Any cut of beef.
    usualIngredients: [meat]
  butaniku:
    target: 豚肉
    pronunciation: butaniku
    audioText: ぶたにく
    english: pork
    description: Any cut of pork.
    usualIngredients: [meat, pork]
  toriniku:
    target: 鶏肉
    pronunciation: toriniku
    audioText: とりにく
    english: chicken
    description: Any cut of chicken, usually thigh with the skin on.
    usualIngredients: [meat]
  kurobuta:
    target: 黒豚
    pronunciation: kurobuta
    audioText: くろぶた
    english: black pork
    description: Pork from Berkshire pigs.
    usualIngredients: [meat, pork]
  jidori:
    target: 地鶏
    pronunciation: jidori
    audioText: じどり
    english: native-breed chicken
    description: Firm chicken, sometimes served rare.
    usualIngredients: [meat]
  rosu:
    target: ロース
    pronunciation: rōsu
    english: loin
    description: A cut of pork or beef with an edge of fat.
    usualIngredients: [meat, pork]
  hire:
    target: ヒレ
    pronunciation: hire
    english: fillet
    description: The lean, tender cut of pork or beef.
    usualIngredients: [meat, pork]
  karubi:
    target: カルビ
    pronunciation: karubi
    english: short rib
    description: Fatty beef for the grill, usually marinated.
    usualIngredients: [meat, gluten, soy, sesame, alcohol]
  harami:
    target: ハラミ
    pronunciation: harami
    english: skirt steak
    description: Tender diaphragm of beef, usually marinated.
    usualIngredients: [meat, offal, gluten, soy, sesame, alcohol]
  gyutan:
    target: 牛タン
    pronunciation: gyūtan
    audioText: ぎゅうたん
    english: beef tongue
    description: Sliced and grilled, a speciality of Sendai.
    usualIngredients: [meat, offal]
  butabara:
    target: 豚バラ
    pronunciation: butabara
    audioText: ぶたばら
    english: pork belly
    description: Fatty pork, sliced or skewered.
    usualIngredients: [meat, pork]
  horumon:
    target: ホルモン
    pronunciation: horumon
    english: offal
    description: Beef or pork innards, usually marinated and grilled.
    usualIngredients: [meat, pork, offal, gluten, soy, sesame, alcohol]
  reba:
    target: レバー
    pronunciation: rebā
    english: liver
    description: Chicken, pork or beef liver.
    usualIngredients: [meat, pork, offal]
  hatsu:
    target: ハツ
    pronunciation: hatsu
    english: heart
    description: Chicken, pork or beef heart, usually grilled.
    usualIngredients: [meat, pork, offal]
  mino:
    target: ミノ
    pronunciation: mino
    english: tripe
    description: Chewy beef stomach for the grill.
    usualIngredients: [meat, offal]
  sunagimo:
    target: 砂肝
    pronunciation: sunagimo
    audioText: すなぎも
    english: gizzard
    description: Crunchy chicken gizzard on a skewer.
    usualIngredients: [meat, offal]
  nankotsu:
    target: 軟骨
    pronunciation: nankotsu
    audioText: なんこつ
    english: cartilage
    description: Crunchy chicken cartilage, grilled or fried in flour.
    usualIngredients: [meat, gluten]
  yakitori:
    target: 焼き鳥
    pronunciation: yakitori
    audioText: やきとり
    english: chicken skewers
    description: Grilled with salt or a sweet soy glaze.
    usualIngredients: [meat, gluten, soy, alcohol]
  yakiton:
    target: やきとん
    pronunciation: yakiton
    english: pork skewers
    description: Grilled pork and pork offal.
    usualIngredients: [meat, pork, offal, gluten, soy, alcohol]
  momo:
    target: もも
    pronunciation: momo
    english: thigh
    description: Chicken thigh; among desserts the same word means peach.
    usualIngredients: [meat]
  negima:
    target: ねぎま
    pronunciation: negima
    english: chicken and leek skewer
    description: Chicken pieces alternating with leek.
    usualIngredients: [meat, gluten, soy, alcohol]
  tsukune:
    target: つくね
    pronunciation: tsukune
    english: chicken meatballs
    description: Glazed minced chicken, often with raw yolk.
    usualIngredients: [meat, egg, gluten, soy, alcohol]
  torikawa:
    target: 鶏皮
    pronunciation: torikawa
    audioText: とりかわ
    english: chicken skin
    description: Grilled until crisp.
    usualIngredients: [meat, gluten, soy, alcohol]
  tebasaki:
    target: 手羽先
    pronunciation: tebasaki
    audioText: てばさき
    english: chicken wings
    description: Grilled, or fried and glazed in Nagoya.
    usualIngredients: [meat, gluten, soy, sesame, alcohol]
  sasami:
    target: ささみ
    pronunciation: sasami
    english: chicken tenderloin
    description: Lean breast meat, sometimes served rare.
    usualIngredients: [meat]
  bonjiri:
    target: ぼんじり
    pronunciation: bonjiri
    english: chicken tail
    description: A small, fatty cut on a skewer.
    usualIngredients: [meat]
  basashi:
    target: 馬刺し
    pronunciation: basashi
    audioText: ばさし
    english: raw horse meat
    description: Thin slices with ginger and soy sauce.
    usualIngredients: [meat, gluten, soy]
  torisashi:
    target: 鶏刺し
    pronunciation: torisashi
    audioText: とりさし
    english: raw chicken
    description: Raw or barely seared chicken, which carries a risk of food poisoning.
    usualIngredients: [meat, gluten, soy]
  yukke:
    target: ユッケ
    pronunciation: yukke
    english: tartare
    description: Raw beef or horse meat with egg yolk.
    usualIngredients: [meat, egg, gluten, soy, sesame]
  kujira:
    target: 鯨
    pronunciation: kujira
    audioText: くじら
    english: whale
    description: Dark meat served raw, fried or cured.
    usualIngredients: [meat]
Grilled and fried dishes:
  yakiniku:
    target: 焼肉
    pronunciation: yakiniku
    audioText: やきにく
    english: table barbecue
    description: Sliced meat and offal that you grill yourself.
    usualIngredients: [meat, pork, offal, gluten, soy, sesame, alcohol]
  jingisukan:
    target: ジンギスカン
    pronunciation: jingisukan
    english: lamb barbecue
    description: Hokkaido’s lamb grilled on a domed pan.
    usualIngredients: [meat, gluten, soy, alcohol]
  shogayaki:
    target: 生姜焼き
    pronunciation: shōgayaki
    audioText: しょうがやき
    english: ginger pork
    description: Sliced pork fried in ginger and soy sauce.
    usualIngredients: [meat, pork, gluten, soy, alcohol]
  hanbagu:
    target: ハンバーグ
    pronunciation: hanbāgu
    english: hamburg steak
    description: A beef and pork patty with sauce.
    usualIngredients: [meat, pork, egg, gluten, soy, milk, alcohol, celery, sulphites]
  tonkatsu:
    target: とんかつ
    pronunciation: tonkatsu
    english: pork cutlet
    description: Breaded, deep-fried pork with shredded cabbage.
    usualIngredients: [meat, pork, egg, gluten, soy, milk, celery]
  gyukatsu:
    target: 牛カツ
    pronunciation: gyūkatsu
    audioText: ぎゅうかつ
    english: beef cutlet
    description: Breaded beef fried rare.
    usualIngredients: [meat, egg, gluten, soy, milk]
  miso_katsu:
    target: 味噌カツ
    pronunciation: miso katsu
    audioText: みそかつ
    english: miso cutlet
    description: Nagoya’s pork cutlet with sweet miso sauce.
    usualIngredients: [meat, pork, egg, gluten, soy, milk, fish, sesame, alcohol]
  menchi_katsu:
    target: メンチカツ
    pronunciation: menchi katsu
    english: mince cutlet
    description: A breaded, deep-fried beef and pork patty.
    usualIngredients: [meat, pork, egg, gluten, soy, milk, celery]
  korokke:
    target: コロッケ
    pronunciation: korokke
    english: croquette
    description: Breaded mashed potato with mince.
    usualIngredients: [meat, pork, egg, gluten, soy, milk, celery]
  kushikatsu:
    target: 串カツ
    pronunciation: kushikatsu
    audioText: くしかつ
    english: fried skewers
    description: Osaka’s breaded meat, seafood and vegetables, dipped once in sauce.
    usualIngredients: [meat, pork, egg, gluten, soy, milk, crustaceans, molluscs, fish, celery]
  karaage:
    target: 唐揚げ
    pronunciation: karaage
    audioText: からあげ
    english: fried chicken
    description: Chicken marinated in soy and ginger, then deep-fried.
    usualIngredients: [meat, gluten, soy, egg, alcohol, sesame]
  chikin_nanban:
    target: チキン南蛮
    pronunciation: chikin nanban
    audioText: ちきんなんばん
    english: chicken with tartare sauce
    description: Fried chicken in sweet vinegar under tartare sauce.
    usualIngredients: [meat, gluten, soy, egg, mustard, alcohol]
  tenpura:
    target: 天ぷら
    pronunciation: tenpura
    audioText: てんぷら
    english: tempura
    description: Seafood and vegetables in light batter, with a dashi dip.
    usualIngredients: [gluten, egg, crustaceans, molluscs, fish, soy, sesame, alcohol]
  kakiage:
    target: かき揚げ
    pronunciation: kakiage
    audioText: かきあげ
    english: tempura fritter
    description: Shredded vegetables and small shrimp fried in batter.
    usualIngredients: [gluten, egg, crustaceans, soy, molluscs, fish, alcohol]
  ebi_furai:
    target: エビフライ
    pronunciation: ebi furai
    english: breaded prawns
    description: Deep-fried prawns with tartare sauce.
    usualIngredients: [crustaceans, gluten, egg, milk, soy, mustard]
  kaki_furai:
    target: カキフライ
    pronunciation: kaki furai
    english: breaded oysters
    description: Deep-fried oysters with tartare sauce.
    usualIngredients: [molluscs, gluten, egg, milk, soy, mustard]
  aji_furai:
    target: アジフライ
    pronunciation: aji furai
    english: breaded horse mackerel
    description: A butterflied fish, deep-fried.
    usualIngredients: [fish, gluten, egg, milk, soy, celery]
  yakizakana:
    target: 焼き魚
    pronunciation: yakizakana
    audioText: やきざかな
    english: grilled fish
    description: Salted fish with grated radish.
    usualIngredients: [fish]
  buri_no_teriyaki:
    target: ぶりの照り焼き
    pronunciation: buri no teriyaki
    audioText: ぶりのてりやき
    english: glazed yellowtail
    description: Yellowtail in a sweet soy glaze.
    usualIngredients: [fish, gluten, soy, alcohol]
  okonomiyaki:
    target: お好み焼き
    pronunciation: okonomiyaki
    audioText: おこのみやき
    english: savoury pancake
    description: Cabbage batter with pork or seafood, brown sauce and mayonnaise.
    usualIngredients: [gluten, egg, meat, pork, fish, crustaceans, molluscs, soy, mustard, celery]
  monjayaki:
    target: もんじゃ焼き
    pronunciation: monjayaki
    audioText: もんじゃやき
    english: runny pancake
    description: Tokyo’s thin batter with cabbage and fillings, scraped off the griddle.
    usualIngredients: [gluten, egg, meat, pork, fish, crustaceans, molluscs, soy, celery]
  takoyaki:
    target: たこ焼き
    pronunciation: takoyaki
    audioText: たこやき
    english: octopus balls
    description: Hot balls of batter with octopus, sauce and bonito flakes.
    usualIngredients: [gluten, egg, molluscs, fish, crustaceans, soy, mustard, celery]
  akashiyaki:
    target: 明石焼き
    pronunciation: akashiyaki
    audioText: あかしやき
    english: eggy octopus balls
    description: Soft egg dumplings to dip in dashi.
    usualIngredients: [gluten, egg, molluscs, fish, soy]
  gyoza:
    target: 餃子
    pronunciation: gyōza
    audioText: ぎょうざ
    english: dumplings
    description: Pan-fried pork, cabbage and garlic dumplings.
    usualIngredients: [gluten, meat, pork, soy, sesame, molluscs, alcohol]
  shumai:
    target: 焼売
    pronunciation: shūmai
    audioText: しゅうまい
    english: steamed dumplings
    description: Open-topped pork dumplings, served with mustard.
    usualIngredients: [gluten, meat, pork, soy, sesame, egg, crustaceans, molluscs, mustard, alcohol]
  harumaki:
    target: 春巻き
    pronunciation: harumaki
    audioText: ハルマキ
    english: spring rolls
    description: Fried rolls of pork and vegetables.
    usualIngredients: [gluten, meat, pork, soy, sesame, molluscs, alcohol]
  nikuman:
    target: 肉まん
    pronunciation: nikuman
    audioText: にくまん
    english: steamed pork bun
    description: A soft white bun filled with pork.
    usualIngredients: [gluten, meat, pork, soy, sesame, molluscs, alcohol]
  yasai_itame:
    target: 野菜炒め
    pronunciation: yasai itame
    audioText: やさいいため
    english: stir-fried vegetables
    description: Cabbage and bean sprouts, usually fried with pork.
    usualIngredients: [gluten, meat, pork, soy, sesame, molluscs, alcohol]
  rebanira:
    target: レバニラ
    pronunciation: rebanira
    english: liver and chives
    description: Pork liver stir-fried with garlic chives.
    usualIngredients: [gluten, meat, pork, offal, soy, sesame, molluscs, alcohol]
  mabo_dofu:
    target: 麻婆豆腐
    pronunciation: mābō dōfu
    audioText: まーぼうどうふ
    english: mapo tofu
    description: Tofu and minced pork in a spicy sauce.
    usualIngredients: [gluten, meat, pork, soy, sesame, alcohol]
  subuta:
    target: 酢豚
    pronunciation: subuta
    audioText: すぶた
    english: sweet and sour pork
    description: Fried pork and vegetables in a vinegar sauce.
    usualIngredients: [gluten, meat, pork, soy, egg, alcohol, sesame]
  ebi_chiri:
    target: エビチリ
    pronunciation: ebi chiri
    english: chilli prawns
    description: Prawns in a sweet, spicy tomato sauce.
    usualIngredients: [crustaceans, gluten, soy, egg, sesame, meat, alcohol]
  goya_chanpuru:
    target: ゴーヤーチャンプルー
    pronunciation: gōyā chanpurū
    english: bitter melon stir-fry
    description: Okinawa’s bitter melon with tofu, pork and egg.
    usualIngredients: [meat, pork, egg, soy, gluten, fish]
  naporitan:
    target: ナポリタン
    pronunciation: naporitan
    english: ketchup spaghetti
    description: Spaghetti fried with sausage, peppers and ketchup.
    usualIngredients: [gluten, meat, pork, milk, celery]
Hotpots and soups:
  sukiyaki:
    target: すき焼き
    pronunciation: sukiyaki
    audioText: すきやき
    english: sukiyaki
    description: Beef and tofu simmered in sweet soy, then dipped in raw egg.
    usualIngredients: [meat, egg, gluten, soy, fish, alcohol]
  shabushabu:
    target: しゃぶしゃぶ
    pronunciation: shabushabu
    english: shabu-shabu
    description: Thin beef or pork that you swish in broth and dip in sauce.
    usualIngredients: [meat, pork, gluten, soy, fish, sesame, peanuts, alcohol]
  yosenabe:
    target: 寄せ鍋
    pronunciation: yosenabe
    audioText: よせなべ
    english: mixed hotpot
    description: Seafood, chicken and vegetables in dashi.
    usualIngredients: [meat, fish, crustaceans, molluscs, gluten, soy, alcohol]
  chanko_nabe:
    target: ちゃんこ鍋
    pronunciation: chanko nabe
    audioText: ちゃんこなべ
    english: sumo hotpot
    description: A hearty pot of meatballs, meat, fish and vegetables.
    usualIngredients: [meat, pork, fish, egg, gluten, soy, alcohol]
  mizutaki:
    target: 水炊き
    pronunciation: mizutaki
    audioText: みずたき
    english: chicken hotpot
    description: Chicken on the bone in its own broth, with citrus soy.
    usualIngredients: [meat, gluten, soy, fish, alcohol]
  motsunabe:
    target: もつ鍋
    pronunciation: motsunabe
    audioText: もつなべ
    english: offal hotpot
    description: Fukuoka’s beef intestines with cabbage and garlic.
    usualIngredients: [meat, offal, gluten, soy, fish, sesame, alcohol]
  kimuchi_nabe:
    target: キムチ鍋
    pronunciation: kimuchi nabe
    audioText: きむちなべ
    english: kimchi hotpot
    description: Pork and tofu in a spicy broth.
    usualIngredients: [meat, pork, gluten, soy, fish, crustaceans, molluscs, sesame, alcohol]
  ishikari_nabe:
    target: 石狩鍋
    pronunciation: ishikari nabe
    audioText: いしかりなべ
    english: salmon hotpot
    description: Hokkaido’s salmon and vegetables in miso broth.
    usualIngredients: [fish, soy, gluten, milk, alcohol]
  yudofu:
    target: 湯豆腐
    pronunciation: yudōfu
    audioText: ゆどうふ
    english: simmered tofu
    description: Tofu warmed in kelp stock, with a soy and bonito dip.
    usualIngredients: [soy, gluten, fish, alcohol]
  oden:
    target: おでん
    pronunciation: oden
    english: oden
    description: Fish cakes, egg, radish and beef tendon simmered in dashi, with mustard.
    usualIngredients: [fish, egg, gluten, soy, meat, mustard, alcohol]
  nikujaga:
    target: 肉じゃが
    pronunciation: nikujaga
    audioText: にくじゃが
    english: meat and potato stew
    description: Beef or pork simmered with potatoes in sweet soy.
    usualIngredients: [meat, pork, gluten, soy, fish, alcohol]
  kakuni:
    target: 角煮
    pronunciation: kakuni
    audioText: かくに
    english: braised pork belly
    description: Soft cubes of pork in sweet soy.
    usualIngredients: [meat, pork, gluten, soy, fish, mustard, alcohol]
  rafute:
    target: ラフテー
    pronunciation: rafutē
    english: Okinawan braised pork
    description: Pork belly stewed with awamori and brown sugar.
    usualIngredients: [meat, pork, gluten, soy, fish, alcohol]
  motsuni:
    target: もつ煮
    pronunciation: motsuni
    audioText: もつに
    english: offal stew
    description: Pork intestines simmered in miso.
    usualIngredients: [meat, pork, offal, gluten, soy, fish, alcohol]
  gyusuji_nikomi:
    target: 牛すじ煮込み
    pronunciation: gyūsuji nikomi
    audioText: ぎゅうすじにこみ
    english: beef tendon stew
    description: Tendon simmered until soft in miso or soy.
    usualIngredients: [meat, offal, gluten, soy, fish, alcohol]
  saba_no_misoni:
    target: さばの味噌煮
    pronunciation: saba no misoni
    audioText: さばのみそに
    english: mackerel in miso
    description: Mackerel simmered in sweet miso with ginger.
    usualIngredients: [fish, soy, gluten, alcohol]
  chikuzenni:
    target: 筑前煮
    pronunciation: chikuzenni
    audioText: ちくぜんに
    english: simmered chicken and roots
    description: Chicken, lotus root and burdock in sweet soy.
    usualIngredients: [meat, gluten, soy, fish, alcohol]
  misoshiru:
    target: 味噌汁
    pronunciation: misoshiru
    audioText: みそしる
    english: miso soup
    description: Miso in fish dashi, often with tofu and seaweed.
    usualIngredients: [soy, fish, gluten]
  akadashi:
    target: 赤だし
    pronunciation: akadashi
    audioText: あかだし
    english: dark miso soup
    description: A strong soup of red miso and fish dashi.
    usualIngredients: [soy, fish, gluten]
  tonjiru:
    target: 豚汁
    pronunciation: tonjiru
    audioText: とんじる
    english: pork miso soup
    description: Miso soup with pork and root vegetables.
    usualIngredients: [meat, pork, soy, fish, gluten, sesame]
  osuimono:
    target: お吸い物
    pronunciation: osuimono
    audioText: おすいもの
    english: clear soup
    description: Delicate fish dashi with a few morsels.
    usualIngredients: [fish, soy, gluten, alcohol]
  zoni:
    target: 雑煮
    pronunciation: zōni
    audioText: ぞうに
    english: rice cake soup
    description: New Year soup with sticky rice cake and often chicken.
    usualIngredients: [meat, fish, soy, gluten, alcohol]
Small dishes:
  edamame:
    target: 枝豆
    pronunciation: edamame
    audioText: えだまめ
    english: edamame
    description: Salted green soya beans in the pod.
    usualIngredients: [soy]
  hiyayakko:
    target: 冷奴
    pronunciation: hiyayakko
    audioText: ひややっこ
    english: chilled tofu
    description: Cold tofu with bonito flakes and soy sauce.
    usualIngredients: [soy, gluten, fish]
  agedashi_dofu:
    target: 揚げ出し豆腐
    pronunciation: agedashi dōfu
    audioText: あげだしどうふ
    english: fried tofu in broth
    description: Lightly coated tofu in warm dashi.
    usualIngredients: [soy, gluten, fish, alcohol]
  goma_dofu:
    target: ごま豆腐
    pronunciation: goma dōfu
    audioText: ごまどうふ
    english: sesame tofu
    description: A smooth block of sesame paste and starch, with soy sauce.
    usualIngredients: [sesame, soy, gluten]
  jimami_dofu:
    target: ジーマーミ豆腐
    pronunciation: jīmāmi dōfu
    audioText: じーまーみどうふ
    english: peanut tofu
    description: Okinawa’s tofu-like block made from peanuts.
    usualIngredients: [peanuts, soy, gluten, fish]
  yuba:
    target: 湯葉
    pronunciation: yuba
    audioText: ゆば
    english: tofu skin
    description: Delicate sheets lifted from hot soya milk.
    usualIngredients: [soy]
  natto:
    target: 納豆
    pronunciation: nattō
    audioText: なっとう
    english: fermented soya beans
    description: Sticky, pungent beans with a sauce and mustard.
    usualIngredients: [soy, gluten, fish, mustard]
  tamagoyaki:
    target: 卵焼き
    pronunciation: tamagoyaki
    audioText: たまごやき
    english: rolled omelette
    description: A sweet layered omelette.
    usualIngredients: [egg, soy, gluten, fish, alcohol]
  dashimaki:
    target: だし巻き
    pronunciation: dashimaki
    audioText: だしまき
    english: dashi omelette
    description: A soft rolled omelette made with fish stock.
    usualIngredients: [egg, soy, gluten, fish, alcohol]
  chawanmushi:
    target: 茶碗蒸し
    pronunciation: chawanmushi
    audioText: ちゃわんむし
    english: savoury custard
    description: Steamed egg and dashi with chicken and prawn.
    usualIngredients: [egg, soy, gluten, fish, meat, crustaceans, alcohol]
  onsen_tamago:
    target: 温泉卵
    pronunciation: onsen tamago
    audioText: おんせんたまご
    english: slow-cooked egg
    description: A barely set egg in dashi.
    usualIngredients: [egg, soy, gluten, fish, alcohol]
  ajitama:
    target: 味玉
    pronunciation: ajitama
    audioText: あじたま
    english: marinated egg
    description: A soft-boiled egg steeped in soy sauce.
    usualIngredients: [egg, soy, gluten, fish, alcohol]
  tsukemono:
    target: 漬物
    pronunciation: tsukemono
    audioText: つけもの
    english: pickles
    description: Vegetables pickled in salt, bran or soy sauce.
    usualIngredients: [soy, gluten]
  umeboshi:
    target: 梅干し
    pronunciation: umeboshi
    audioText: うめぼし
    english: pickled plum
    description: A very sour, salty plum with its stone.
  takuan:
    target: たくあん
    pronunciation: takuan
    english: pickled radish
    description: Crunchy, sweet yellow slices.
  kimuchi:
    target: キムチ
    pronunciation: kimuchi
    english: kimchi
    description: Spicy fermented cabbage, usually seasoned with seafood.
    usualIngredients: [fish, crustaceans, molluscs, soy]
  ohitashi:
    target: おひたし
    pronunciation: ohitashi
    english: steeped greens
    description: Blanched greens in dashi with bonito flakes.
    usualIngredients: [fish, soy, gluten, alcohol]
  gomaae:
    target: ごま和え
    pronunciation: gomaae
    audioText: ごまあえ
    english: sesame greens
    description: Vegetables in a sweet sesame dressing.
    usualIngredients: [sesame, soy, gluten, fish]
  shiraae:
    target: 白和え
    pronunciation: shiraae
    audioText: しらあえ
    english: tofu-dressed vegetables
    description: Vegetables in mashed tofu and sesame.
    usualIngredients: [sesame, soy, gluten, fish]
  sunomono:
    target: 酢の物
    pronunciation: sunomono
    audioText: すのもの
    english: vinegared salad
    description: Cucumber and seaweed, often with octopus or crab.
    usualIngredients: [molluscs, crustaceans, fish, soy, gluten]
  kinpira:
    target: きんぴら
    pronunciation: kinpira
    english: braised burdock
    description: Shredded burdock and carrot in sweet soy and sesame.
    usualIngredients: [sesame, soy, gluten, fish, alcohol]
  hijiki:
    target: ひじき
    pronunciation: hijiki
    english: simmered seaweed
    description: Black seaweed cooked with fried tofu in dashi.
    usualIngredients: [soy, gluten, fish, alcohol]
  poteto_sarada:
    target: ポテトサラダ
    pronunciation: poteto sarada
    english: potato salad
    description: Crushed potato with ham and mayonnaise.
    usualIngredients: [egg, meat, pork, mustard, soy]
  nasu_dengaku:
    target: なす田楽
    pronunciation: nasu dengaku
    audioText: なすでんがく
    english: miso aubergine
    description: Aubergine grilled with sweet miso.
    usualIngredients: [soy, gluten, sesame, alcohol]
  shiokara:
    target: 塩辛
    pronunciation: shiokara
    audioText: しおから
    english: fermented squid
    description: Raw squid in a salty paste of its innards.
    usualIngredients: [molluscs, alcohol]
  takowasa:
    target: たこわさ
    pronunciation: takowasa
    english: wasabi octopus
    description: Chopped raw octopus with wasabi.
    usualIngredients: [molluscs, soy, gluten, mustard, alcohol]
  eihire:
    target: エイヒレ
    pronunciation: eihire
    english: dried skate wing
    description: Sweet, chewy grilled strips with mayonnaise.
    usualIngredients: [fish, egg, soy, alcohol]
  kamaboko:
    target: かまぼこ
    pronunciation: kamaboko
    english: fish cake
    description: Springy steamed fish paste.
    usualIngredients: [fish, egg, gluten, alcohol]
  chikuwa:
    target: ちくわ
    pronunciation: chikuwa
    english: fish cake tube
    description: Grilled fish paste with a hole through it.
    usualIngredients: [fish, egg, gluten, soy, alcohol]
  satsumaage:
    target: さつま揚げ
    pronunciation: satsumaage
    audioText: さつまあげ
    english: fried fish cake
    description: A golden patty of fish paste.
    usualIngredients: [fish, egg, gluten, soy, alcohol]
Vegetables and seasonings:
  daikon:
    target: 大根
    pronunciation: daikon
    audioText: だいこん
    english: white radish
    description: A large mild radish, simmered or grated.
  negi:
    target: ねぎ
    pronunciation: negi
    english: spring onion
    description: Sliced raw as a garnish, or grilled.
  nasu:
    target: 茄子
    pronunciation: nasu
    audioText: なす
    english: aubergine
    description: Small and tender, often fried or grilled.
  gobo:
    target: ごぼう
    pronunciation: gobō
    english: burdock
    description: An earthy, crunchy root.
  renkon:
    target: れんこん
    pronunciation: renkon
    english: lotus root
    description: Crisp slices with holes.
  takenoko:
    target: 筍
    pronunciation: takenoko
    audioText: たけのこ
    english: bamboo shoot
    description: A crisp spring vegetable.
  satoimo:
    target: 里芋
    pronunciation: satoimo
    audioText: さといも
    english: taro
    description: A small, slippery root.
  tororo:
    target: とろろ
    pronunciation: tororo
    english: grated yam
    description: A sticky raw paste, usually mixed with dashi.
    usualIngredients: [fish, soy, gluten]
  shiitake:
    target: 椎茸
    pronunciation: shiitake
    audioText: しいたけ
    english: shiitake
    description: A meaty brown mushroom.
  matsutake:
    target: 松茸
    pronunciation: matsutake
    audioText: まつたけ
    english: pine mushroom
    description: A costly, fragrant autumn mushroom.
  sansai:
    target: 山菜
    pronunciation: sansai
    audioText: さんさい
    english: wild vegetables
    description: Mountain shoots and ferns.
  ginnan:
    target: 銀杏
    pronunciation: ginnan
    audioText: ぎんなん
    english: ginkgo nuts
    description: Soft, slightly bitter seeds, often roasted.
  oba:
    target: 大葉
    pronunciation: ōba
    audioText: おおば
    english: shiso leaf
    description: A fragrant green herb.
  moyashi:
    target: もやし
    pronunciation: moyashi
    english: bean sprouts
    description: Sprouts of mung or soya beans.
    usualIngredients: [soy]
  konnyaku:
    target: こんにゃく
    pronunciation: konnyaku
    english: konjac
    description: A firm, springy jelly made from a root.
  fu:
    target: 麩
    pronunciation: fu
    audioText: ふ
    english: wheat gluten
    description: Soft or dried pieces in soups and temple cooking.
    usualIngredients: [gluten]
  aburaage:
    target: 油揚げ
    pronunciation: aburaage
    audioText: あぶらあげ
    english: fried tofu
    description: Thin golden sheets of tofu.
    usualIngredients: [soy]
  nori:
    target: 海苔
    pronunciation: nori
    audioText: のり
    english: nori
    description: Dried sheets of seaweed, sometimes seasoned with soy sauce and shrimp.
  wakame:
    target: わかめ
    pronunciation: wakame
    english: wakame
    description: Soft green seaweed in soups and salads.
  konbu:
    target: 昆布
    pronunciation: konbu
    audioText: こんぶ
    english: kelp
    description: Thick seaweed used for stock.
  umibudo:
    target: 海ぶどう
    pronunciation: umibudō
    audioText: うみぶどう
    english: sea grapes
    description: Okinawan seaweed that pops, with a soy dip.
    usualIngredients: [soy, gluten, fish]
  dashi:
    target: 出汁
    pronunciation: dashi
    audioText: だし
    english: dashi
    description: Stock of bonito or sardines and kelp, the base of most savoury dishes.
    usualIngredients: [fish]
  katsuobushi:
    target: 鰹節
    pronunciation: katsuobushi
    audioText: かつおぶし
    english: bonito flakes
    description: Shavings of dried, smoked fish.
    usualIngredients: [fish]
  shoyu:
    target: 醤油
    pronunciation: shōyu
    audioText: しょうゆ
    english: soy sauce
    description: Brewed from soya and wheat, with a little alcohol.
    usualIngredients: [soy, gluten, alcohol]
  miso:
    target: 味噌
    pronunciation: miso
    audioText: みそ
    english: miso
    description: Fermented soya paste, sometimes made with barley.
    usualIngredients: [soy, gluten]
  mirin:
    target: みりん
    pronunciation: mirin
    english: mirin
    description: Sweet rice wine used in most glazes and simmered dishes.
    usualIngredients: [alcohol]
  ponzu:
    target: ポン酢
    pronunciation: ponzu
    audioText: ぽんず
    english: citrus soy sauce
    description: A tangy dip, usually with dashi.
    usualIngredients: [soy, gluten, fish, alcohol]
  tare:
    target: タレ
    pronunciation: tare
    english: glaze
    description: A sweet sauce of soy sauce and mirin.
    usualIngredients: [soy, gluten, alcohol]
  wasabi:
    target: わさび
    pronunciation: wasabi
    english: wasabi
    description: A hot green paste, often blended with horseradish and mustard.
    usualIngredients: [mustard]
  karashi:
    target: からし
    pronunciation: karashi
    english: hot mustard
    description: A very sharp yellow paste.
    usualIngredients: [mustard]
  shichimi:
    target: 七味
    pronunciation: shichimi
    audioText: しちみ
    english: seven-spice
    description: Chilli powder with sesame, hemp seed and citrus peel.
    usualIngredients: [sesame]
  sansho:
    target: 山椒
    pronunciation: sanshō
    audioText: さんしょう
    english: Japanese pepper
    description: A lemony spice that tingles.
  yuzu_kosho:
    target: 柚子胡椒
    pronunciation: yuzu koshō
    audioText: ゆずこしょう
    english: yuzu chilli paste
    description: Salted citrus peel and green chilli.
  rayu:
    target: ラー油
    pronunciation: rāyu
    audioText: らーゆ
    english: chilli oil
    description: Sesame oil infused with chilli.
    usualIngredients: [sesame]
  menma:
    target: メンマ
    pronunciation: menma
    english: seasoned bamboo
    description: Fermented bamboo shoots for ramen.
    usualIngredients: [soy, gluten, sesame, alcohol]
  chashu:
    target: チャーシュー
    pronunciation: chāshū
    english: braised pork
    description: Slices of pork cooked in soy sauce.
    usualIngredients: [meat, pork, soy, gluten, alcohol]
  anko:
    target: あんこ
    pronunciation: anko
    english: sweet bean paste
    description: Azuki beans boiled with sugar.
  kinako:
    target: きな粉
    pronunciation: kinako
    audioText: きなこ
    english: roasted soya flour
    description: A nutty powder dusted over sweets.
    usualIngredients: [soy]
  gari:
    target: ガリ
    pronunciation: gari
    english: pickled ginger
    description: Sweet pink ginger to eat between pieces of sushi.
Sweets and bread:
  wagashi:
    target: 和菓子
    pronunciation: wagashi
    audioText: わがし
    english: Japanese sweets
    description: Traditional sweets, mostly of bean paste, rice and flour.
    usualIngredients: [gluten, egg, soy]
  mochi:
    target: 餅
    pronunciation: mochi
    audioText: もち
    english: rice cake
    description: Very sticky pounded rice, to eat in small bites.
  daifuku:
    target: 大福
    pronunciation: daifuku
    audioText: だいふく
    english: filled rice cake
    description: Soft rice cake around sweet bean paste.
  mitarashi_dango:
    target: みたらし団子
    pronunciation: mitarashi dango
    audioText: みたらしだんご
    english: glazed dumplings
    description: Skewered rice dumplings with a soy glaze.
    usualIngredients: [soy, gluten, alcohol]
  ohagi:
    target: おはぎ
    pronunciation: ohagi
    english: bean-coated rice ball
    description: Sticky rice covered in bean paste, soya flour or sesame.
    usualIngredients: [soy, sesame]
  sakuramochi:
    target: 桜餅
    pronunciation: sakuramochi
    audioText: さくらもち
    english: cherry-leaf cake
    description: A pink rice cake or pancake with bean paste, in a salted leaf.
    usualIngredients: [gluten]
  warabimochi:
    target: わらび餅
    pronunciation: warabimochi
    audioText: わらびもち
    english: bracken jelly
    description: Soft starch jelly in roasted soya flour.
    usualIngredients: [soy]
  manju:
    target: 饅頭
    pronunciation: manjū
    audioText: まんじゅう
    english: filled bun
    description: A small steamed or baked cake with bean paste.
    usualIngredients: [gluten, egg]
  momiji_manju:
    target: もみじ饅頭
    pronunciation: momiji manjū
    audioText: もみじまんじゅう
    english: maple-leaf cake
    description: Hiroshima’s small sponge with a sweet filling.
    usualIngredients: [gluten, egg, milk, soy]
  dorayaki:
    target: どら焼き
    pronunciation: dorayaki
    audioText: どらやき
    english: bean pancake
    description: Two small pancakes around bean paste.
    usualIngredients: [gluten, egg, alcohol]
  taiyaki:
    target: たい焼き
    pronunciation: taiyaki
    audioText: たいやき
    english: fish-shaped cake
    description: A hot waffle filled with bean paste or custard.
    usualIngredients: [gluten, egg, milk, soy]
  yokan:
    target: 羊羹
    pronunciation: yōkan
    audioText: ようかん
    english: bean jelly
    description: A dense, sweet block of bean paste and agar.
  monaka:
    target: 最中
    pronunciation: monaka
    audioText: もなか
    english: filled wafer
    description: Crisp rice wafers around bean paste.
  anmitsu:
    target: あんみつ
    pronunciation: anmitsu
    english: agar dessert
    description: Agar cubes, fruit and bean paste with dark syrup.
  zenzai:
    target: ぜんざい
    pronunciation: zenzai
    english: sweet bean soup
    description: Azuki beans with rice cake.
  yatsuhashi:
    target: 八ツ橋
    pronunciation: yatsuhashi
    audioText: ヤツハシ
    english: cinnamon sweet
    description: Kyoto’s rice dough, baked crisp or folded soft around bean paste.
    usualIngredients: [soy]
  senbei:
    target: せんべい
    pronunciation: senbei
    english: rice cracker
    description: A crisp cracker, usually brushed with soy sauce.
    usualIngredients: [soy, gluten]
  kasutera:
    target: カステラ
    pronunciation: kasutera
    english: castella
    description: Nagasaki’s moist sponge cake.
    usualIngredients: [gluten, egg]
  kakigori:
    target: かき氷
    pronunciation: kakigōri
    audioText: かきごおり
    english: shaved ice
    description: Fine ice with syrup, often with condensed milk.
    usualIngredients: [milk]
  sofuto_kurimu:
    target: ソフトクリーム
    pronunciation: sofuto kurīmu
    english: soft ice cream
    description: Whipped ice cream in a cone.
    usualIngredients: [milk, gluten, soy]
  purin:
    target: プリン
    pronunciation: purin
    english: crème caramel
    description: A set custard with caramel.
    usualIngredients: [milk, egg]
  pafe:
    target: パフェ
    pronunciation: pafe
    english: sundae
    description: A tall glass of ice cream, fruit, cream and cereal.
    usualIngredients: [milk, egg, gluten, soy]
  shoto_keki:
    target: ショートケーキ
    pronunciation: shōto kēki
    english: strawberry sponge
    description: Light sponge with whipped cream.
    usualIngredients: [milk, egg, gluten, soy]
  monburan:
    target: モンブラン
    pronunciation: monburan
    english: Mont Blanc
    description: A cake topped with strands of chestnut cream.
    usualIngredients: [milk, egg, gluten, tree_nuts, alcohol]
  shokupan:
    target: 食パン
    pronunciation: shokupan
    audioText: しょくぱん
    english: white loaf
    description: Soft, square milk bread.
    usualIngredients: [gluten, milk, soy]
  anpan:
    target: あんパン
    pronunciation: anpan
    english: bean bun
    description: A soft roll filled with sweet bean paste.
    usualIngredients: [gluten, milk, egg, sesame, soy]
  meronpan:
    target: メロンパン
    pronunciation: meronpan
    english: melon bun
    description: A sweet bun with a biscuit crust.
    usualIngredients: [gluten, milk, egg, soy]
  karepan:
    target: カレーパン
    pronunciation: karēpan
    english: curry bun
    description: A deep-fried bun filled with meat curry.
    usualIngredients: [gluten, milk, egg, soy, meat, pork, celery]
  tamago_sando:
    target: たまごサンド
    pronunciation: tamago sando
    english: egg sandwich
    description: Egg mayonnaise or omelette in soft white bread.
    usualIngredients: [gluten, milk, egg, soy, mustard]
Drinks:
  nama_biru:
    target: 生ビール
    pronunciation: nama bīru
    audioText: なまびーる
    english: draught beer
    description: Cold lager, often just called nama.
    usualIngredients: [gluten, alcohol]
  bin_biru:
    target: 瓶ビール
    pronunciation: bin bīru
    audioText: びんびーる
    english: bottled beer
    description: Served with small glasses for sharing.
    usualIngredients: [gluten, alcohol]
  nihonshu:
    target: 日本酒
    pronunciation: nihonshu
    audioText: にほんしゅ
    english: sake
    description: Brewed from rice, about as strong as a strong wine.
    usualIngredients: [alcohol]
  junmaishu:
    target: 純米酒
    pronunciation: junmaishu
    audioText: じゅんまいしゅ
    english: pure rice sake
    description: Sake brewed from only rice, kōji and water.
    usualIngredients: [alcohol]
  daiginjo:
    target: 大吟醸
    pronunciation: daiginjō
    audioText: だいぎんじょう
    english: top-grade sake
    description: Fragrant sake from highly polished rice.
    usualIngredients: [alcohol]
  nigorizake:
    target: にごり酒
    pronunciation: nigorizake
    audioText: にごりざけ
    english: cloudy sake
    description: Coarsely filtered and often sweet.
    usualIngredients: [alcohol]
  atsukan:
    target: 熱燗
    pronunciation: atsukan
    audioText: あつかん
    english: hot sake
    description: Sake warmed in a small flask.
    usualIngredients: [alcohol]
  reishu:
    target: 冷酒
    pronunciation: reishu
    audioText: れいしゅ
    english: chilled sake
    description: Sake served cold.
    usualIngredients: [alcohol]
  imo_jochu:
    target: 芋焼酎
    pronunciation: imo jōchū
    audioText: いもじょうちゅう
    english: sweet potato shōchū
    description: An earthy spirit, usually diluted.
    usualIngredients: [alcohol]
  mugi_jochu:
    target: 麦焼酎
    pronunciation: mugi jōchū
    audioText: むぎじょうちゅう
    english: barley shōchū
    description: A mild spirit distilled from barley.
    usualIngredients: [alcohol, gluten]
  awamori:
    target: 泡盛
    pronunciation: awamori
    audioText: あわもり
    english: awamori
    description: Okinawa’s strong rice spirit.
    usualIngredients: [alcohol]
  umeshu:
    target: 梅酒
    pronunciation: umeshu
    audioText: うめしゅ
    english: plum liqueur
    description: Sweet and sour, on ice or with soda.
    usualIngredients: [alcohol]
  haiboru:
    target: ハイボール
    pronunciation: haibōru
    english: highball
    description: Whisky and soda.
    usualIngredients: [alcohol]
  chuhai:
    target: チューハイ
    pronunciation: chūhai
    english: shōchū highball
    description: Spirit with soda and fruit flavouring.
    usualIngredients: [alcohol]
  remon_sawa:
    target: レモンサワー
    pronunciation: remon sawā
    english: lemon sour
    description: Spirit with soda and lemon.
    usualIngredients: [alcohol]
  uronhai:
    target: ウーロンハイ
    pronunciation: ūronhai
    english: oolong highball
    description: Spirit mixed with cold oolong tea.
    usualIngredients: [alcohol]
  hoppi:
    target: ホッピー
    pronunciation: hoppī
    english: Hoppy
    description: A beer-flavoured mixer served with shōchū.
    usualIngredients: [alcohol, gluten]
  amazake:
    target: 甘酒
    pronunciation: amazake
    audioText: あまざけ
    english: sweet rice drink
    description: A thick fermented drink, a little alcoholic when made from sake lees.
    usualIngredients: [alcohol]
  ryokucha:
    target: 緑茶
    pronunciation: ryokucha
    audioText: りょくちゃ
    english: green tea
    description: Served unsweetened, hot or cold.
  matcha:
    target: 抹茶
    pronunciation: matcha
    audioText: まっちゃ
    english: matcha
    description: Powdered green tea whisked to a froth.
  hojicha:
    target: ほうじ茶
    pronunciation: hōjicha
    audioText: ほうじちゃ
    english: roasted green tea
    description: A mild brown tea.
  genmaicha:
    target: 玄米茶
    pronunciation: genmaicha
    audioText: げんまいちゃ
    english: toasted rice tea
    description: Green tea with roasted rice.
  mugicha:
    target: 麦茶
    pronunciation: mugicha
    audioText: むぎちゃ
    english: barley tea
    description: A roasted barley drink, usually cold.
    usualIngredients: [gluten]
  sobacha:
    target: そば茶
    pronunciation: sobacha
    audioText: そばちゃ
    english: buckwheat tea
    description: A nutty drink often poured free in soba shops.
    usualIngredients: [buckwheat]
  uroncha:
    target: ウーロン茶
    pronunciation: ūroncha
    audioText: ウーロンちゃ
    english: oolong tea
    description: Unsweetened and usually iced.
  ramune:
    target: ラムネ
    pronunciation: ramune
    english: lemonade
    description: A fizzy drink in a bottle sealed with a marble.
  karupisu:
    target: カルピス
    pronunciation: karupisu
    english: Calpis
    description: A sweet, tangy cultured milk drink.
    usualIngredients: [milk, soy]
  tonyu:
    target: 豆乳
    pronunciation: tōnyū
    audioText: とうにゅう
    english: soya milk
    description: Plain or sweetened.
    usualIngredients: [soy]
  sobayu:
    target: そば湯
    pronunciation: sobayu
    audioText: そばゆ
    english: soba water
    description: The noodles’ cooking water, to add to your leftover sauce and drink.
    usualIngredients: [buckwheat, gluten]
Cooking and menu terms:
  teishoku:
    target: 定食
    pronunciation: teishoku
    audioText: ていしょく
    english: set meal
    description: A main dish with rice, miso soup and pickles.
    usualIngredients: [fish, soy, gluten]
  higawari:
    target: 日替わり
    pronunciation: higawari
    audioText: ひがわり
    english: daily special
    description: A dish that changes each day.
  omakase:
    target: おまかせ
    pronunciation: omakase
    english: chef’s choice
    description: The chef decides what to serve.
  kaiseki_ryori:
    target: 懐石料理
    pronunciation: kaiseki ryōri
    audioText: かいせきりょうり
    english: kaiseki
    description: A formal meal of many small seasonal courses.
    usualIngredients: [fish, crustaceans, molluscs, egg, soy, gluten, alcohol, meat]
  shojin_ryori:
    target: 精進料理
    pronunciation: shōjin ryōri
    audioText: しょうじんりょうり
    english: temple cuisine
    description: Buddhist vegetable cooking, though some restaurants use fish dashi.
    usualIngredients: [soy, gluten, sesame, alcohol]
  tanpin:
    target: 単品
    pronunciation: tanpin
    audioText: たんぴん
    english: single item
    description: The dish on its own rather than as a set.
  moriawase:
    target: 盛り合わせ
    pronunciation: moriawase
    audioText: もりあわせ
    english: assortment
    description: A mixed platter.
  tabehodai:
    target: 食べ放題
    pronunciation: tabehōdai
    audioText: たべほうだい
    english: all you can eat
    description: A fixed price, usually with a time limit.
  nomihodai:
    target: 飲み放題
    pronunciation: nomihōdai
    audioText: のみほうだい
    english: all you can drink
    description: A fixed price, usually for the whole table.
  nami:
    target: 並
    pronunciation: nami
    audioText: なみ
    english: regular
    description: The standard size or grade.
  omori:
    target: 大盛り
    pronunciation: ōmori
    audioText: おおもり
    english: large portion
    description: Extra rice or noodles.
  jika:
    target: 時価
    pronunciation: jika
    audioText: じか
    english: market price
    description: The price changes daily, so ask first.
  kisetsu_gentei:
    target: 季節限定
    pronunciation: kisetsu gentei
    audioText: きせつげんてい
    english: seasonal
    description: Offered only at this time of year.
  nama:
    target: 生
    pronunciation: nama
    audioText: なま
    english: raw
    description: Uncooked or fresh; of beer, draught.
  aburi:
    target: 炙り
    pronunciation: aburi
    audioText: あぶり
    english: seared
    description: Briefly flamed and raw inside.
  shioyaki:
    target: 塩焼き
    pronunciation: shioyaki
    audioText: しおやき
    english: salt-grilled
    description: Grilled with salt.
  sumibiyaki:
    target: 炭火焼き
    pronunciation: sumibiyaki
    audioText: すみびやき
    english: charcoal-grilled
    description: Cooked over charcoal.
  teppanyaki:
    target: 鉄板焼き
    pronunciation: teppan’yaki
    audioText: てっぱんやき
    english: griddled
    description: Cooked on a shared iron plate.
  teriyaki:
    target: 照り焼き
    pronunciation: teriyaki
    audioText: てりやき
    english: glazed
    description: Cooked with soy sauce, mirin and sugar.
    usualIngredients: [soy, gluten, alcohol]
  nitsuke:
    target: 煮付け
    pronunciation: nitsuke
    audioText: につけ
    english: simmered
    description: Usually fish, cooked in soy sauce, sake and mirin.
    usualIngredients: [fish, soy, gluten, alcohol]
  agemono:
    target: 揚げ物
    pronunciation: agemono
    audioText: あげもの
    english: fried dishes
    description: Deep-fried, usually in batter or breadcrumbs.
    usualIngredients: [gluten, egg]
  sakamushi:
    target: 酒蒸し
    pronunciation: sakamushi
    audioText: さかむし
    english: steamed in sake
    description: Usually clams or fish.
    usualIngredients: [alcohol, molluscs, fish]
  zuke:
    target: 漬け
    pronunciation: zuke
    audioText: づけ
    english: marinated
    description: Raw fish steeped in soy sauce.
    usualIngredients: [fish, soy, gluten, alcohol]
  ankake:
    target: あんかけ
    pronunciation: ankake
    english: in thick sauce
    description: Covered with starch-thickened stock.
    usualIngredients: [fish, soy, gluten, alcohol]
  amakuchi:
    target: 甘口
    pronunciation: amakuchi
    audioText: あまくち
    english: mild or sweet
    description: Mild of curry, and sweet of sake.
  karakuchi:
    target: 辛口
    pronunciation: karakuchi
    audioText: からくち
    english: hot or dry
    description: Spicy of curry, and dry of sake.
  gekikara:
    target: 激辛
    pronunciation: gekikara
    audioText: げきから
    english: extremely hot
    description: Made with a great deal of chilli.
  otoshi:
    target: お通し
    pronunciation: otōshi
    audioText: おとおし
    english: house starter
    description: A small dish that varies daily, comes unasked and is charged for.
  kaedama:
    target: 替え玉
    pronunciation: kaedama
    audioText: かえだま
    english: noodle refill
    description: A second helping of noodles for your remaining broth.
    usualIngredients: [gluten, egg]
