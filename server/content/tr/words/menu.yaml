Breakfast:
  serpme_kahvalti:
    target: serpme kahvaltı
    english: breakfast spread
    description: Many small plates of cheese, olives, eggs, jams and bread to share.
    usualIngredients: [gluten, milk, egg, sesame, tree_nuts, meat]
  kahvalti_tabagi:
    target: kahvaltı tabağı
    english: breakfast plate
    description: Cheese, olives, tomato, cucumber, egg, jam and often salami, with bread.
    usualIngredients: [gluten, milk, egg, meat]
  menemen:
    target: menemen
    english: eggs with tomato and peppers
    description: Eggs softly scrambled with tomato and green peppers.
    usualIngredients: [egg, milk]
  sucuklu_yumurta:
    target: sucuklu yumurta
    english: eggs with spicy sausage
    description: Eggs fried in butter with garlicky beef sausage.
    usualIngredients: [egg, milk, meat]
  pastirmali_yumurta:
    target: pastırmalı yumurta
    english: eggs with cured beef
    description: Eggs fried in butter with slices of spiced cured beef.
    usualIngredients: [egg, milk, meat]
  sahanda_yumurta:
    target: sahanda yumurta
    english: fried eggs
    description: Eggs fried in butter and served in the pan.
    usualIngredients: [egg, milk]
  haslanmis_yumurta:
    target: haşlanmış yumurta
    english: boiled egg
    description: A hard-boiled egg; a soft one is called rafadan.
    usualIngredients: [egg]
  omlet:
    target: omlet
    english: omelette
    description: A thin omelette, plain or with cheese.
    usualIngredients: [egg, milk]
  cilbir:
    target: çılbır
    english: poached eggs with yoghurt
    description: Poached eggs on garlic yoghurt with chilli butter.
    usualIngredients: [egg, milk]
  kuymak:
    target: kuymak
    english: cheese and cornmeal melt
    description: Black Sea cornmeal cooked with butter and stringy cheese.
    usualIngredients: [milk]
  mihlama:
    target: mıhlama
    english: Black Sea cheese fondue
    description: Melted cheese and butter thickened with cornmeal or flour.
    usualIngredients: [milk, gluten]
  bal_kaymak:
    target: bal kaymak
    english: honey and clotted cream
    description: Thick clotted cream with honey, eaten on bread.
    usualIngredients: [milk]
  tahin_pekmez:
    target: tahin pekmez
    english: tahini and grape molasses
    description: A sweet spread of sesame paste and grape syrup.
    usualIngredients: [sesame]
  beyaz_peynir:
    target: beyaz peynir
    english: white cheese
    description: A salty brined cheese like feta.
    usualIngredients: [milk]
  kasar:
    target: kaşar
    english: kaşar cheese
    description: A mild yellow cheese; eski kaşar is the aged kind.
    usualIngredients: [milk]
  tulum_peyniri:
    target: tulum peyniri
    english: tulum cheese
    description: A sharp, crumbly cheese traditionally aged in a skin.
    usualIngredients: [milk]
  lor:
    target: lor
    english: curd cheese
    description: A soft, mild whey cheese.
    usualIngredients: [milk]
  otlu_peynir:
    target: otlu peynir
    english: herb cheese
    description: A salty cheese from Van with wild herbs.
    usualIngredients: [milk]
  hellim:
    target: hellim
    english: halloumi
    description: A firm salty cheese, grilled or fried.
    usualIngredients: [milk]
  sucuk:
    target: sucuk
    english: spicy beef sausage
    description: A dry sausage with garlic and cumin, usually fried.
    usualIngredients: [meat]
  pastirma:
    target: pastırma
    english: cured beef
    description: Air-dried beef in a coat of fenugreek and garlic.
    usualIngredients: [meat]
  recel:
    target: reçel
    english: jam
    description: A runny jam with whole fruit or petals.
  acuka:
    target: acuka
    english: pepper and walnut spread
    description: A spread of pepper paste, walnuts, garlic and often breadcrumbs.
    usualIngredients: [tree_nuts, gluten]
  pisi:
    target: pişi
    english: fried dough
    description: Puffy pieces of fried bread dough.
    usualIngredients: [gluten, milk, egg]
Soups:
  mercimek_corbasi:
    target: mercimek çorbası
    english: lentil soup
    description: Smooth red lentil soup, often made with flour, butter and stock.
    usualIngredients: [gluten, milk, meat]
  ezogelin_corbasi:
    target: ezogelin çorbası
    english: lentil and bulgur soup
    description: Red lentils, bulgur and rice with mint, often in meat stock.
    usualIngredients: [gluten, milk, meat]
  yayla_corbasi:
    target: yayla çorbası
    english: yoghurt soup
    description: Warm yoghurt and rice soup with mint butter.
    usualIngredients: [milk, egg, gluten, meat]
  tarhana_corbasi:
    target: tarhana çorbası
    english: tarhana soup
    description: A tangy soup of dried fermented yoghurt, wheat and vegetables.
    usualIngredients: [gluten, milk, meat]
  domates_corbasi:
    target: domates çorbası
    english: tomato soup
    description: Thickened tomato soup topped with grated cheese.
    usualIngredients: [gluten, milk, meat]
  tavuk_suyu_corbasi:
    target: tavuk suyu çorbası
    english: chicken soup
    description: Chicken broth with shredded meat and vermicelli.
    usualIngredients: [meat, gluten, milk, egg, celery]
  sehriye_corbasi:
    target: şehriye çorbası
    english: vermicelli soup
    description: Tiny pasta in tomato or chicken broth.
    usualIngredients: [gluten, meat, milk]
  dugun_corbasi:
    target: düğün çorbası
    english: wedding soup
    description: Lamb soup thickened with egg, yoghurt and lemon.
    usualIngredients: [meat, egg, milk, gluten]
  iskembe_corbasi:
    target: işkembe çorbası
    english: tripe soup
    description: Creamy tripe soup served with garlic and vinegar.
    usualIngredients: [meat, offal, gluten, milk, egg]
  kelle_paca:
    target: kelle paça
    english: head and trotter soup
    description: A rich soup of sheep’s head and feet with garlic.
    usualIngredients: [meat, offal, gluten, milk, egg]
  beyran:
    target: beyran
    english: Antep lamb soup
    description: A fiery broth of lamb, rice and garlic.
    usualIngredients: [meat, milk]
  balik_corbasi:
    target: balık çorbası
    english: fish soup
    description: Fish and vegetables in a broth thickened with egg and lemon.
    usualIngredients: [fish, egg, gluten, milk, celery]
  mantar_corbasi:
    target: mantar çorbası
    english: mushroom soup
    description: A creamy mushroom soup.
    usualIngredients: [milk, gluten, meat]
  sebze_corbasi:
    target: sebze çorbası
    english: vegetable soup
    description: Mixed vegetables, often in chicken stock.
    usualIngredients: [gluten, milk, celery, meat]
  yuvalama:
    target: yuvalama
    english: Antep yoghurt stew
    description: Tiny rice and meat balls with lamb and chickpeas in yoghurt.
    usualIngredients: [meat, milk, egg, gluten]
  bamya_corbasi:
    target: bamya çorbası
    english: okra soup
    description: A sour Konya soup of tiny dried okra and lamb.
    usualIngredients: [meat, milk, gluten]
  karalahana_corbasi:
    target: karalahana çorbası
    english: black cabbage soup
    description: A Black Sea soup of kale, beans and maize, often with beef fat.
    usualIngredients: [meat, milk]
  arabasi:
    target: arabaşı
    english: spicy chicken soup with dough
    description: Hot chicken soup swallowed with cubes of cold cooked dough.
    usualIngredients: [meat, gluten, milk]
  ayran_asi:
    target: ayran aşı
    english: cold yoghurt soup
    description: Chilled yoghurt with wheat, chickpeas and mint.
    usualIngredients: [milk, gluten]
Meze and salads:
  haydari:
    target: haydari
    english: herbed yoghurt dip
    description: Strained yoghurt with garlic and herbs.
    usualIngredients: [milk, tree_nuts]
  cacik:
    target: cacık
    english: yoghurt with cucumber
    description: Thinned yoghurt with cucumber, garlic and mint.
    usualIngredients: [milk]
  acili_ezme:
    target: acılı ezme
    english: chilli relish
    description: Finely chopped tomato, peppers and onion with chilli.
  humus:
    target: humus
    english: hummus
    description: Chickpeas puréed with tahini, lemon and garlic.
    usualIngredients: [sesame]
  muhammara:
    target: muhammara
    english: red pepper and walnut dip
    description: Peppers, walnuts and breadcrumbs with pomegranate molasses.
    usualIngredients: [tree_nuts, gluten]
  babagannus:
    target: babagannuş
    english: smoked aubergine dip
    description: Charred aubergine chopped with peppers and garlic, sometimes with tahini.
    usualIngredients: [sesame, milk]
  mutebbel:
    target: mütebbel
    english: aubergine and tahini dip
    description: Smoked aubergine with tahini and yoghurt.
    usualIngredients: [sesame, milk]
  patlican_salatasi:
    target: patlıcan salatası
    english: aubergine salad
    description: Charred aubergine mashed with olive oil and lemon.
  saksuka:
    target: şakşuka
    english: fried vegetables in tomato sauce
    description: Cold fried aubergine and peppers, often with yoghurt.
    usualIngredients: [milk]
  atom:
    target: atom
    english: yoghurt with hot chillies
    description: Strained yoghurt topped with dried chillies fried in butter.
    usualIngredients: [milk]
  fava:
    target: fava
    english: broad bean purée
    description: A set purée of dried broad beans with dill.
  barbunya_pilaki:
    target: barbunya pilaki
    english: borlotti beans in olive oil
    description: Cold beans stewed with carrot and tomato.
  piyaz:
    target: piyaz
    english: white bean salad
    description: Beans and onion with egg, and tahini sauce in Antalya.
    usualIngredients: [egg, sesame, sulphites]
  kisir:
    target: kısır
    english: bulgur salad
    description: Fine bulgur with tomato paste, herbs and pomegranate molasses.
    usualIngredients: [gluten]
  mercimek_koftesi:
    target: mercimek köftesi
    english: lentil patties
    description: Cold patties of red lentils and bulgur.
    usualIngredients: [gluten]
  cig_kofte:
    target: çiğ köfte
    english: spicy bulgur patties
    description: Kneaded bulgur and chilli, often with walnuts; the traditional kind has raw meat.
    usualIngredients: [gluten, tree_nuts, meat]
  yaprak_sarma:
    target: yaprak sarma
    english: stuffed vine leaves
    description: Cold vine leaves rolled round rice, currants and pine nuts.
    usualIngredients: [tree_nuts]
  cerkez_tavugu:
    target: Çerkez tavuğu
    english: Circassian chicken
    description: Cold shredded chicken in a walnut and bread sauce.
    usualIngredients: [meat, tree_nuts, gluten, milk]
  havuc_tarator:
    target: havuç tarator
    english: carrot and yoghurt dip
    description: Sautéed carrot in garlic yoghurt with walnuts and often mayonnaise.
    usualIngredients: [milk, tree_nuts, egg, mustard]
  deniz_borulcesi:
    target: deniz börülcesi
    english: samphire
    description: Boiled samphire with garlic, lemon and olive oil.
  girit_ezmesi:
    target: Girit ezmesi
    english: Cretan cheese spread
    description: White cheese mashed with herbs and nuts.
    usualIngredients: [milk, tree_nuts]
  kopoglu:
    target: köpoğlu
    english: aubergine with yoghurt
    description: Fried aubergine and peppers with garlic yoghurt and tomato sauce.
    usualIngredients: [milk]
  hibes:
    target: hibeş
    english: spiced tahini dip
    description: An Antalya dip of tahini, garlic, cumin and lemon.
    usualIngredients: [sesame]
  topik:
    target: topik
    english: chickpea and onion parcel
    description: An Armenian meze of chickpea paste filled with onion, tahini and pine nuts.
    usualIngredients: [sesame, tree_nuts]
  tarama:
    target: tarama
    english: fish roe dip
    description: Roe whipped with bread, oil and lemon.
    usualIngredients: [fish, gluten]
  lakerda:
    target: lakerda
    english: cured bonito
    description: Thick slices of salt-cured bonito with red onion.
    usualIngredients: [fish]
  ciroz:
    target: çiroz
    english: dried mackerel
    description: Strips of dried fish in vinegar and dill.
    usualIngredients: [fish, sulphites]
  levrek_marin:
    target: levrek marin
    english: marinated sea bass
    description: Raw sea bass cured in lemon, usually in a mustard sauce.
    usualIngredients: [fish, mustard, egg, milk, sulphites]
  ahtapot_salatasi:
    target: ahtapot salatası
    english: octopus salad
    description: Cold boiled octopus with olive oil and lemon.
    usualIngredients: [molluscs]
  rus_salatasi:
    target: Rus salatası
    english: Russian salad
    description: Diced potato, carrot and peas in mayonnaise.
    usualIngredients: [egg, mustard]
  coban_salatasi:
    target: çoban salatası
    english: shepherd’s salad
    description: Chopped tomato, cucumber, pepper and onion.
  mevsim_salatasi:
    target: mevsim salatası
    english: mixed salad
    description: Lettuce, grated carrot and red cabbage.
  gavurdagi_salatasi:
    target: gavurdağı salatası
    english: tomato and walnut salad
    description: Finely chopped tomato and walnuts with pomegranate molasses.
    usualIngredients: [tree_nuts]
  roka_salatasi:
    target: roka salatası
    english: rocket salad
    description: Rocket and tomato, often topped with cheese.
    usualIngredients: [milk]
  semizotu_salatasi:
    target: semizotu salatası
    english: purslane salad
    description: Purslane leaves in garlic yoghurt.
    usualIngredients: [milk]
  tursu:
    target: turşu
    english: pickles
    description: Vegetables pickled in brine or vinegar.
    usualIngredients: [sulphites]
  kabak_cicegi_dolmasi:
    target: kabak çiçeği dolması
    english: stuffed courgette flowers
    description: Aegean courgette flowers filled with herbed rice and sometimes pine nuts.
    usualIngredients: [tree_nuts]
  zeytinyagli_enginar:
    target: zeytinyağlı enginar
    english: artichoke in olive oil
    description: A cold artichoke bottom with peas, carrot and potato.
  zeytinyagli_kereviz:
    target: zeytinyağlı kereviz
    english: celeriac in olive oil
    description: Cold celeriac braised with carrot and citrus juice.
    usualIngredients: [celery]
  zeytinyagli_pirasa:
    target: zeytinyağlı pırasa
    english: leeks in olive oil
    description: Cold leeks braised with carrot and rice.
  imam_bayildi:
    target: imam bayıldı
    english: aubergine with onion and tomato
    description: A whole aubergine braised in olive oil and served cold.
  sigara_boregi:
    target: sigara böreği
    english: cheese rolls
    description: Fried pastry rolls filled with white cheese.
    usualIngredients: [gluten, milk, egg]
  pacanga_boregi:
    target: paçanga böreği
    english: cured beef pastry
    description: A fried pastry with cured beef, cheese and peppers.
    usualIngredients: [gluten, milk, meat, egg]
  icli_kofte:
    target: içli köfte
    english: stuffed bulgur balls
    description: Bulgur shells filled with mince and walnuts, fried or boiled.
    usualIngredients: [gluten, meat, tree_nuts, egg, milk]
  mucver:
    target: mücver
    english: courgette fritters
    description: Grated courgette fried with egg, cheese and dill.
    usualIngredients: [gluten, egg, milk]
  arnavut_cigeri:
    target: Arnavut ciğeri
    english: Albanian-style liver
    description: Floured cubes of fried liver with onion and sumac.
    usualIngredients: [meat, offal, gluten]
  patates_kizartmasi:
    target: patates kızartması
    english: chips
    description: Deep-fried potatoes, often cooked in the same oil as other food.
Kebabs and grills:
  adana_kebap:
    target: Adana kebap
    english: spicy minced kebab
    description: Minced lamb and chilli grilled on a skewer, served on flatbread.
    usualIngredients: [meat, gluten]
  urfa_kebap:
    target: Urfa kebap
    english: mild minced kebab
    description: Minced lamb grilled on a skewer, served on flatbread.
    usualIngredients: [meat, gluten]
  iskender:
    target: İskender
    english: döner with yoghurt and butter
    description: Sliced döner on bread with tomato sauce, yoghurt and hot butter.
    usualIngredients: [meat, gluten, milk]
  et_doner:
    target: et döner
    english: meat döner
    description: Marinated beef or lamb shaved from a spit, with bread or rice.
    usualIngredients: [meat, gluten, milk]
  tavuk_doner:
    target: tavuk döner
    english: chicken döner
    description: Marinated chicken shaved from a spit, with bread and often mayonnaise.
    usualIngredients: [meat, gluten, milk, egg, mustard]
  kuzu_sis:
    target: kuzu şiş
    english: lamb skewers
    description: Marinated cubes of lamb, grilled and served with flatbread.
    usualIngredients: [meat, gluten, milk]
  tavuk_sis:
    target: tavuk şiş
    english: chicken skewers
    description: Chicken marinated in yoghurt, grilled and served with flatbread.
    usualIngredients: [meat, gluten, milk]
  cop_sis:
    target: çöp şiş
    english: small lamb skewers
    description: Tiny pieces of lamb and fat on thin sticks, with flatbread.
    usualIngredients: [meat, gluten]
  ciger_sis:
    target: ciğer şiş
    english: liver skewers
    description: Grilled lamb’s liver and tail fat with flatbread.
    usualIngredients: [meat, offal, gluten]
  beyti:
    target: beyti
    english: wrapped minced kebab
    description: Garlicky minced kebab rolled in flatbread with yoghurt and tomato sauce.
    usualIngredients: [meat, gluten, milk]
  alinazik:
    target: alinazik
    english: lamb on aubergine yoghurt
    description: Lamb on smoked aubergine mixed with garlic yoghurt.
    usualIngredients: [meat, milk]
  patlican_kebabi:
    target: patlıcan kebabı
    english: aubergine kebab
    description: Minced lamb and aubergine grilled in turn on a skewer, with flatbread.
    usualIngredients: [meat, gluten]
  fistikli_kebap:
    target: fıstıklı kebap
    english: pistachio kebab
    description: Minced lamb with pistachios, served with flatbread.
    usualIngredients: [meat, tree_nuts, gluten]
  yogurtlu_kebap:
    target: yoğurtlu kebap
    english: kebab with yoghurt
    description: Grilled meat on bread with yoghurt and tomato sauce.
    usualIngredients: [meat, gluten, milk]
  cag_kebabi:
    target: cağ kebabı
    english: Erzurum spit-roast lamb
    description: Marinated lamb cut from a horizontal spit, with flatbread.
    usualIngredients: [meat, gluten, milk]
  testi_kebabi:
    target: testi kebabı
    english: pottery kebab
    description: Meat and vegetables cooked in a sealed clay pot.
    usualIngredients: [meat, milk, gluten]
  tepsi_kebabi:
    target: tepsi kebabı
    english: tray kebab
    description: Spiced mince baked flat in a tray, with flatbread.
    usualIngredients: [meat, gluten]
  cokertme_kebabi:
    target: çökertme kebabı
    english: Bodrum beef with potato straws
    description: Strips of beef on fried potato with yoghurt and tomato sauce.
    usualIngredients: [meat, milk]
  tokat_kebabi:
    target: Tokat kebabı
    english: Tokat kebab
    description: Lamb, aubergine, potato and garlic roasted together, served on flatbread.
    usualIngredients: [meat, gluten]
  firin_kebabi:
    target: fırın kebabı
    english: Konya oven lamb
    description: Lamb cooked slowly in its own fat, served on flatbread.
    usualIngredients: [meat, gluten]
  buryan:
    target: büryan
    english: pit-roasted lamb
    description: Lamb hung in a pit oven and served on flatbread.
    usualIngredients: [meat, gluten]
  kuzu_tandir:
    target: kuzu tandır
    english: slow-roast lamb
    description: Lamb roasted until it falls off the bone, usually with buttered rice.
    usualIngredients: [meat, milk, gluten]
  izgara_kofte:
    target: ızgara köfte
    english: grilled meatballs
    description: Small patties of mince, onion and bread.
    usualIngredients: [meat, gluten, egg]
  inegol_kofte:
    target: İnegöl köfte
    english: İnegöl meatballs
    description: Springy, lightly seasoned grilled rolls of mince.
    usualIngredients: [meat, gluten]
  akcaabat_koftesi:
    target: Akçaabat köftesi
    english: Akçaabat meatballs
    description: Garlicky grilled beef patties from Trabzon.
    usualIngredients: [meat, gluten]
  kasarli_kofte:
    target: kaşarlı köfte
    english: meatballs with cheese
    description: Grilled patties filled with melting cheese.
    usualIngredients: [meat, gluten, milk, egg]
  kuzu_pirzola:
    target: kuzu pirzola
    english: lamb chops
    description: Thin lamb chops grilled with thyme.
    usualIngredients: [meat]
  tavuk_kanat:
    target: tavuk kanat
    english: chicken wings
    description: Marinated wings grilled over charcoal.
    usualIngredients: [meat, milk]
  karisik_izgara:
    target: karışık ızgara
    english: mixed grill
    description: Meatballs, chops, chicken and kebab on one plate.
    usualIngredients: [meat, gluten, milk, egg]
  saslik:
    target: şaşlık
    english: marinated beef skewers
    description: Slices of beef softened in milk and grilled with onion.
    usualIngredients: [meat, milk]
Home cooking:
  kuru_fasulye:
    target: kuru fasulye
    english: white bean stew
    description: Beans in tomato sauce, usually with meat or butter.
    usualIngredients: [meat, milk]
  etli_nohut:
    target: etli nohut
    english: chickpeas with meat
    description: Chickpeas stewed with lamb or beef.
    usualIngredients: [meat, milk]
  taze_fasulye:
    target: taze fasulye
    english: green beans
    description: Flat beans stewed in tomato, served cold in olive oil or hot with meat.
    usualIngredients: [meat]
  karniyarik:
    target: karnıyarık
    english: aubergine stuffed with mince
    description: A fried aubergine baked with mince and tomato.
    usualIngredients: [meat]
  musakka:
    target: musakka
    english: aubergine and mince stew
    description: Fried aubergine simmered with mince and tomato.
    usualIngredients: [meat]
  hunkarbegendi:
    target: hünkârbeğendi
    english: lamb on aubergine purée
    description: Stewed lamb on smoked aubergine with cheese sauce.
    usualIngredients: [meat, milk, gluten]
  guvec:
    target: güveç
    english: clay-pot casserole
    description: Meat and vegetables baked in earthenware.
    usualIngredients: [meat, milk]
  turlu:
    target: türlü
    english: mixed vegetable stew
    description: Summer vegetables stewed together, usually with meat.
    usualIngredients: [meat]
  tas_kebabi:
    target: tas kebabı
    english: meat stew
    description: Cubed meat braised with onion and tomato.
    usualIngredients: [meat, milk, gluten]
  orman_kebabi:
    target: orman kebabı
    english: meat and vegetable stew
    description: Lamb braised with peas, carrot, potato and thyme.
    usualIngredients: [meat, milk, gluten]
  sac_kavurma:
    target: sac kavurma
    english: griddle-fried meat
    description: Diced meat fried with peppers and tomato on an iron pan.
    usualIngredients: [meat, milk]
  kavurma:
    target: kavurma
    english: meat cooked in its fat
    description: Chunks of meat slowly fried until tender.
    usualIngredients: [meat, milk]
  et_sote:
    target: et sote
    english: sautéed meat
    description: Diced meat with peppers and tomato.
    usualIngredients: [meat, milk]
  tavuk_sote:
    target: tavuk sote
    english: sautéed chicken
    description: Diced chicken with peppers and tomato.
    usualIngredients: [meat, milk]
  kuzu_haslama:
    target: kuzu haşlama
    english: boiled lamb
    description: Lamb on the bone in broth with potato and carrot.
    usualIngredients: [meat, milk]
  elbasan_tava:
    target: Elbasan tava
    english: lamb baked in yoghurt
    description: Lamb under a baked sauce of yoghurt, egg and flour.
    usualIngredients: [meat, milk, egg, gluten]
  ankara_tava:
    target: Ankara tava
    english: lamb baked with orzo
    description: Lamb on the bone baked over orzo or rice.
    usualIngredients: [meat, gluten, milk]
  izmir_kofte:
    target: İzmir köfte
    english: baked meatballs
    description: Meatballs and potatoes in tomato sauce.
    usualIngredients: [meat, gluten, egg]
  kadinbudu_kofte:
    target: kadınbudu köfte
    english: battered meatballs
    description: Mince and rice patties fried in egg.
    usualIngredients: [meat, gluten, egg]
  sulu_kofte:
    target: sulu köfte
    english: meatballs in broth
    description: Small meatballs and potato in a thickened broth.
    usualIngredients: [meat, gluten, egg, milk]
  biber_dolmasi:
    target: biber dolması
    english: stuffed peppers
    description: Peppers filled with rice and mince, or served cold with pine nuts.
    usualIngredients: [meat, tree_nuts, milk]
  kuru_dolma:
    target: kuru dolma
    english: stuffed dried vegetables
    description: Dried aubergines and peppers filled with sour spiced rice and mince.
    usualIngredients: [meat, gluten]
  lahana_sarmasi:
    target: lahana sarması
    english: stuffed cabbage
    description: Cabbage leaves rolled round rice and mince, often with yoghurt.
    usualIngredients: [meat, milk, gluten]
  etli_bamya:
    target: etli bamya
    english: okra with meat
    description: Okra stewed with lamb, tomato and lemon.
    usualIngredients: [meat, milk]
  kapuska:
    target: kapuska
    english: cabbage stew
    description: Cabbage stewed with mince and chilli.
    usualIngredients: [meat, gluten]
  ispanak_yemegi:
    target: ıspanak yemeği
    english: stewed spinach
    description: Spinach with rice and often mince, served with yoghurt.
    usualIngredients: [meat, milk]
  manti:
    target: mantı
    english: dumplings with yoghurt
    description: Tiny meat dumplings under garlic yoghurt and chilli butter.
    usualIngredients: [gluten, meat, milk, egg]
  eriste:
    target: erişte
    english: noodles
    description: Egg noodles with butter, cheese and often walnuts.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  makarna:
    target: makarna
    english: pasta
    description: Pasta with butter, tomato sauce or yoghurt.
    usualIngredients: [gluten, milk]
  pirinc_pilavi:
    target: pirinç pilavı
    english: rice pilaf
    description: Buttered rice with orzo, often cooked in chicken stock.
    usualIngredients: [milk, gluten, meat]
  bulgur_pilavi:
    target: bulgur pilavı
    english: bulgur pilaf
    description: Cracked wheat with tomato, often cooked in stock.
    usualIngredients: [gluten, milk, meat]
  ic_pilav:
    target: iç pilav
    english: spiced rice with liver
    description: Rice with currants, pine nuts and chopped liver.
    usualIngredients: [meat, offal, tree_nuts, milk]
  perde_pilavi:
    target: perde pilavı
    english: rice in pastry
    description: Chicken, rice and almonds baked in a pastry shell.
    usualIngredients: [meat, gluten, tree_nuts, milk, egg]
  firik_pilavi:
    target: firik pilavı
    english: freekeh pilaf
    description: Smoked green wheat cooked in stock and butter.
    usualIngredients: [gluten, milk, meat]
  keskek:
    target: keşkek
    english: pounded wheat and meat
    description: Wheat and meat beaten into a porridge with butter.
    usualIngredients: [gluten, meat, milk]
  tirit:
    target: tirit
    english: meat on soaked bread
    description: Bread soaked in broth under meat, yoghurt and butter.
    usualIngredients: [gluten, meat, milk]
  tava_ciger:
    target: tava ciğer
    english: Edirne fried liver
    description: Thin slices of floured calf’s liver, deep-fried.
    usualIngredients: [meat, offal, gluten]
  mumbar:
    target: mumbar
    english: stuffed intestine
    description: Sheep’s intestine filled with spiced rice and mince.
    usualIngredients: [meat, offal, gluten]
  sirdan:
    target: şırdan
    english: stuffed sheep’s stomach
    description: An Adana speciality filled with spiced rice.
    usualIngredients: [meat, offal]
Breads and street food:
  simit:
    target: simit
    english: sesame ring
    description: A crusty bread ring coated in sesame.
    usualIngredients: [gluten, sesame]
  acma:
    target: açma
    english: soft bun
    description: A rich, soft twisted ring of dough.
    usualIngredients: [gluten, milk, egg, sesame]
  pogaca:
    target: poğaça
    english: savoury bun
    description: A soft bun, plain or with cheese, potato or olives.
    usualIngredients: [gluten, milk, egg, sesame]
  su_boregi:
    target: su böreği
    english: soft layered pastry
    description: Boiled sheets of dough baked with butter and cheese.
    usualIngredients: [gluten, milk, egg]
  kol_boregi:
    target: kol böreği
    english: coiled pastry
    description: Flaky rolls filled with cheese, spinach, potato or mince.
    usualIngredients: [gluten, milk, egg, meat]
  ispanakli_borek:
    target: ıspanaklı börek
    english: spinach pastry
    description: Layered pastry with spinach and often cheese.
    usualIngredients: [gluten, milk, egg]
  kiymali_borek:
    target: kıymalı börek
    english: mince pastry
    description: Layered pastry with mince and onion.
    usualIngredients: [gluten, milk, egg, meat]
  cig_borek:
    target: çiğ börek
    english: fried mince turnover
    description: A Tatar half-moon of dough filled with mince and deep-fried.
    usualIngredients: [gluten, meat]
  boyoz:
    target: boyoz
    english: Izmir flaky bun
    description: A small, oily layered pastry often made with tahini.
    usualIngredients: [gluten, sesame]
  gozleme:
    target: gözleme
    english: griddled flatbread
    description: Thin buttered dough folded over cheese, spinach, potato or mince.
    usualIngredients: [gluten, milk, meat]
  lahmacun:
    target: lahmacun
    english: thin flatbread with mince
    description: A crisp round topped with spiced mince, rolled up with salad.
    usualIngredients: [gluten, meat]
  kiymali_pide:
    target: kıymalı pide
    english: pide with mince
    description: A boat-shaped flatbread with mince, brushed with butter.
    usualIngredients: [gluten, meat, milk, egg]
  kasarli_pide:
    target: kaşarlı pide
    english: pide with cheese
    description: A boat-shaped flatbread with melted cheese.
    usualIngredients: [gluten, milk, egg]
  kusbasili_pide:
    target: kuşbaşılı pide
    english: pide with diced meat
    description: A boat-shaped flatbread with diced meat and peppers.
    usualIngredients: [gluten, meat, milk, egg]
  karisik_pide:
    target: karışık pide
    english: mixed pide
    description: A boat-shaped flatbread with meat, sausage and cheese.
    usualIngredients: [gluten, meat, milk, egg]
  etli_ekmek:
    target: etli ekmek
    english: Konya flatbread with mince
    description: A very long, thin flatbread topped with mince.
    usualIngredients: [gluten, meat]
  lavas:
    target: lavaş
    english: thin flatbread
    description: A soft sheet of bread, sometimes served puffed up with sesame.
    usualIngredients: [gluten, sesame]
  bazlama:
    target: bazlama
    english: village flatbread
    description: A thick, soft round cooked on a griddle.
    usualIngredients: [gluten, milk]
  ramazan_pidesi:
    target: Ramazan pidesi
    english: Ramadan bread
    description: A soft quilted round with sesame and nigella seeds.
    usualIngredients: [gluten, sesame, egg, milk]
  misir_ekmegi:
    target: mısır ekmeği
    english: cornbread
    description: A dense Black Sea bread, often with some wheat flour and yoghurt.
    usualIngredients: [gluten, milk, egg]
  durum:
    target: dürüm
    english: wrap
    description: Döner or kebab rolled in thin bread.
    usualIngredients: [gluten, meat, milk]
  tantuni:
    target: tantuni
    english: Mersin beef wrap
    description: Finely chopped fried beef with onion in thin bread.
    usualIngredients: [gluten, meat]
  kokorec:
    target: kokoreç
    english: grilled lamb intestines
    description: Chopped spit-roasted intestines with oregano, in bread.
    usualIngredients: [meat, offal, gluten]
  islak_hamburger:
    target: ıslak hamburger
    english: steamed burger
    description: A small burger soaked in garlic tomato sauce.
    usualIngredients: [gluten, meat, milk, egg]
  kumru:
    target: kumru
    english: Izmir sandwich
    description: A sesame roll with sausage, salami, cheese and tomato.
    usualIngredients: [gluten, meat, milk, sesame, egg]
  kasarli_tost:
    target: kaşarlı tost
    english: cheese toastie
    description: A pressed sandwich of melted cheese.
    usualIngredients: [gluten, milk]
  karisik_tost:
    target: karışık tost
    english: cheese and sausage toastie
    description: A pressed sandwich of cheese and spicy sausage.
    usualIngredients: [gluten, milk, meat]
  ayvalik_tostu:
    target: Ayvalık tostu
    english: Ayvalık toastie
    description: A thick toastie with sausages, cheese, pickles and Russian salad.
    usualIngredients: [gluten, milk, meat, egg, mustard]
  kumpir:
    target: kumpir
    english: loaded baked potato
    description: A potato mashed with butter and cheese, with toppings such as sausage and mayonnaise.
    usualIngredients: [milk, egg, gluten, meat, mustard]
  balik_ekmek:
    target: balık ekmek
    english: fish sandwich
    description: Grilled mackerel in bread with onion and lettuce.
    usualIngredients: [fish, gluten]
  midye_dolma:
    target: midye dolma
    english: stuffed mussels
    description: Mussels filled with spiced rice and sometimes pine nuts.
    usualIngredients: [molluscs, tree_nuts]
  nohutlu_pilav:
    target: nohutlu pilav
    english: rice with chickpeas
    description: Buttery rice with chickpeas, often topped with chicken.
    usualIngredients: [milk, meat]
  sogus:
    target: söğüş
    english: cold head meat wrap
    description: In Izmir, sheep’s cheek, tongue and brain in flatbread; elsewhere it can mean sliced raw vegetables.
    usualIngredients: [meat, offal, gluten]
  kestane_kebap:
    target: kestane kebap
    english: roast chestnuts
    description: Chestnuts roasted on a street cart.
    usualIngredients: [tree_nuts]
Fish and seafood:
  levrek:
    target: levrek
    english: sea bass
    description: A white fish, usually grilled whole.
    usualIngredients: [fish]
  cipura:
    target: çipura
    english: gilt-head bream
    description: A white fish, usually grilled whole.
    usualIngredients: [fish]
  lufer:
    target: lüfer
    english: bluefish
    description: A rich autumn fish from the Bosphorus.
    usualIngredients: [fish]
  cinekop:
    target: çinekop
    english: young bluefish
    description: A small bluefish, usually grilled.
    usualIngredients: [fish]
  palamut:
    target: palamut
    english: bonito
    description: A dark, oily autumn fish cut into steaks.
    usualIngredients: [fish]
  hamsi_tava:
    target: hamsi tava
    english: fried anchovies
    description: Fresh anchovies fried in cornmeal or flour.
    usualIngredients: [fish, gluten]
  hamsili_pilav:
    target: hamsili pilav
    english: anchovy pilaf
    description: Spiced rice with pine nuts baked in a case of anchovies.
    usualIngredients: [fish, tree_nuts, milk]
  istavrit:
    target: istavrit
    english: horse mackerel
    description: Small fish, usually floured and fried.
    usualIngredients: [fish, gluten]
  barbun:
    target: barbun
    english: red mullet
    description: Small sweet fish, usually floured and fried.
    usualIngredients: [fish, gluten]
  tekir:
    target: tekir
    english: striped red mullet
    description: Small fish, usually floured and fried.
    usualIngredients: [fish, gluten]
  mezgit:
    target: mezgit
    english: whiting
    description: A mild white fish, usually floured and fried.
    usualIngredients: [fish, gluten]
  kalkan:
    target: kalkan
    english: turbot
    description: A prized flatfish, grilled or floured and fried.
    usualIngredients: [fish, gluten]
  dil_baligi:
    target: dil balığı
    english: sole
    description: A delicate flatfish, often cooked in butter.
    usualIngredients: [fish, milk]
  kilic_sis:
    target: kılıç şiş
    english: swordfish skewers
    description: Cubes of swordfish grilled with bay leaves.
    usualIngredients: [fish]
  sardalya:
    target: sardalya
    english: sardines
    description: Small oily fish, grilled or fried.
    usualIngredients: [fish, gluten]
  uskumru:
    target: uskumru
    english: mackerel
    description: An oily fish, usually grilled.
    usualIngredients: [fish]
  alabalik:
    target: alabalık
    english: trout
    description: A freshwater fish, often baked in butter.
    usualIngredients: [fish, milk]
  somon:
    target: somon
    english: salmon
    description: A salmon steak or fillet, usually grilled.
    usualIngredients: [fish]
  lagos:
    target: lagos
    english: grouper
    description: A firm white Mediterranean fish.
    usualIngredients: [fish]
  fener_kavurma:
    target: fener kavurma
    english: sautéed monkfish
    description: Monkfish pieces cooked with butter, peppers and tomato.
    usualIngredients: [fish, milk]
  mercan:
    target: mercan
    english: red bream
    description: A pink-skinned white fish, usually grilled.
    usualIngredients: [fish]
  kefal:
    target: kefal
    english: grey mullet
    description: A firm coastal fish, grilled or stewed.
    usualIngredients: [fish]
  balik_bugulama:
    target: balık buğulama
    english: poached fish
    description: Fish simmered with tomato, onion and lemon.
    usualIngredients: [fish, milk]
  tuzda_balik:
    target: tuzda balık
    english: salt-baked fish
    description: A whole fish baked in a crust of salt and egg white.
    usualIngredients: [fish, egg]
  balik_koftesi:
    target: balık köftesi
    english: fishcakes
    description: Fried patties of fish, bread and herbs.
    usualIngredients: [fish, gluten, egg]
  kalamar_tava:
    target: kalamar tava
    english: fried squid
    description: Battered squid rings with a creamy or walnut sauce; the batter often has beer.
    usualIngredients: [molluscs, gluten, egg, milk, tree_nuts, alcohol]
  midye_tava:
    target: midye tava
    english: fried mussels
    description: Mussels in beer batter with a bread and walnut sauce.
    usualIngredients: [molluscs, gluten, tree_nuts, milk, alcohol, egg]
  karides_guvec:
    target: karides güveç
    english: prawn casserole
    description: Prawns baked with tomato, mushrooms and cheese.
    usualIngredients: [crustaceans, milk]
  tereyaginda_karides:
    target: tereyağında karides
    english: prawns in butter
    description: Prawns sizzled with garlic and chilli.
    usualIngredients: [crustaceans, milk]
  ahtapot_izgara:
    target: ahtapot ızgara
    english: grilled octopus
    description: A tentacle boiled and then charred.
    usualIngredients: [molluscs]
  subye:
    target: sübye
    english: cuttlefish
    description: Cuttlefish, stewed or grilled.
    usualIngredients: [molluscs]
  mavi_yengec:
    target: mavi yengeç
    english: blue crab
    description: A southern crab, boiled or grilled.
    usualIngredients: [crustaceans]
  istakoz:
    target: ıstakoz
    english: lobster
    description: Lobster, usually priced by weight.
    usualIngredients: [crustaceans]
Meat cuts:
  kuzu:
    target: kuzu
    english: lamb
    description: Meat from a young sheep.
    usualIngredients: [meat]
  dana:
    target: dana
    english: beef
    description: Meat from young cattle, the usual word for beef.
    usualIngredients: [meat]
  pilic:
    target: piliç
    english: chicken
    description: A young chicken.
    usualIngredients: [meat]
  hindi:
    target: hindi
    english: turkey
    description: Turkey meat, often smoked and sliced.
    usualIngredients: [meat]
  oglak:
    target: oğlak
    english: kid
    description: Young goat, roasted in spring.
    usualIngredients: [meat]
  bildircin:
    target: bıldırcın
    english: quail
    description: A small bird, grilled whole.
    usualIngredients: [meat]
  kiyma:
    target: kıyma
    english: mince
    description: Minced beef or lamb.
    usualIngredients: [meat]
  kusbasi:
    target: kuşbaşı
    english: diced meat
    description: Small cubes of beef or lamb.
    usualIngredients: [meat]
  bonfile:
    target: bonfile
    english: fillet steak
    description: The tenderest cut of beef.
    usualIngredients: [meat]
  antrikot:
    target: antrikot
    english: rib-eye steak
    description: A marbled beef steak.
    usualIngredients: [meat]
  kontrfile:
    target: kontrfile
    english: sirloin steak
    description: A lean beef steak with an edge of fat.
    usualIngredients: [meat]
  biftek:
    target: biftek
    english: thin steak
    description: A thin slice of beef, grilled or fried.
    usualIngredients: [meat]
  kaburga:
    target: kaburga
    english: ribs
    description: Lamb or beef ribs.
    usualIngredients: [meat]
  incik:
    target: incik
    english: shank
    description: A shank braised on the bone.
    usualIngredients: [meat]
  gerdan:
    target: gerdan
    english: neck
    description: Neck of lamb, slowly cooked.
    usualIngredients: [meat]
  kusleme:
    target: küşleme
    english: lamb tenderloin
    description: A small, tender fillet grilled on a skewer.
    usualIngredients: [meat]
  but:
    target: but
    english: leg
    description: A leg of lamb or a chicken thigh.
    usualIngredients: [meat]
  ciger:
    target: ciğer
    english: liver
    description: Lamb’s or calf’s liver.
    usualIngredients: [meat, offal]
  yurek:
    target: yürek
    english: heart
    description: Lamb’s heart, grilled on skewers.
    usualIngredients: [meat, offal]
  bobrek:
    target: böbrek
    english: kidney
    description: Lamb’s kidneys, usually grilled.
    usualIngredients: [meat, offal]
  uykuluk:
    target: uykuluk
    english: sweetbreads
    description: Lamb sweetbreads, grilled or fried.
    usualIngredients: [meat, offal]
  beyin:
    target: beyin
    english: brain
    description: Lamb’s brain, boiled as a salad or fried.
    usualIngredients: [meat, offal]
  kuyruk_yagi:
    target: kuyruk yağı
    english: tail fat
    description: Sheep’s tail fat, used in kebabs and stews.
    usualIngredients: [meat]
  domuz_eti:
    target: domuz eti
    english: pork
    description: Rare in Turkey, and found mainly in international restaurants.
    usualIngredients: [meat, pork]
Desserts:
  fistikli_baklava:
    target: fıstıklı baklava
    english: pistachio baklava
    description: Buttered filo with pistachios in syrup.
    usualIngredients: [gluten, milk, tree_nuts, egg]
  cevizli_baklava:
    target: cevizli baklava
    english: walnut baklava
    description: Buttered filo with walnuts in syrup.
    usualIngredients: [gluten, milk, tree_nuts, egg]
  soguk_baklava:
    target: soğuk baklava
    english: chilled milk baklava
    description: Baklava soaked in sweet milk and dusted with cocoa or chocolate.
    usualIngredients: [gluten, milk, tree_nuts, egg, soy]
  havuc_dilimi:
    target: havuç dilimi
    english: baklava wedge
    description: A long wedge of pistachio baklava, named for its carrot shape.
    usualIngredients: [gluten, milk, tree_nuts, egg]
  sobiyet:
    target: şöbiyet
    english: cream baklava
    description: A filo triangle with semolina cream and pistachios.
    usualIngredients: [gluten, milk, tree_nuts, egg]
  fistik_sarma:
    target: fıstık sarma
    english: pistachio roll
    description: A green roll of pistachios in a single sheet of filo.
    usualIngredients: [gluten, milk, tree_nuts, egg]
  sutlu_nuriye:
    target: sütlü Nuriye
    english: milky hazelnut baklava
    description: A light baklava with hazelnuts in milk syrup.
    usualIngredients: [gluten, milk, tree_nuts, egg]
  kunefe:
    target: künefe
    english: hot cheese pastry
    description: Shredded pastry round melted cheese, with syrup and pistachios.
    usualIngredients: [gluten, milk, tree_nuts]
  tel_kadayif:
    target: tel kadayıf
    english: shredded pastry with nuts
    description: Crisp strands baked with nuts and soaked in syrup.
    usualIngredients: [gluten, milk, tree_nuts]
  ekmek_kadayifi:
    target: ekmek kadayıfı
    english: syrup bread
    description: Bread soaked in caramel syrup, with clotted cream.
    usualIngredients: [gluten, milk]
  katmer:
    target: katmer
    english: pistachio and cream pastry
    description: Thin hot pastry folded over clotted cream and pistachios.
    usualIngredients: [gluten, milk, tree_nuts]
  sutlac:
    target: sütlaç
    english: rice pudding
    description: Chilled rice pudding, often browned and topped with hazelnuts.
    usualIngredients: [milk, egg, tree_nuts, gluten]
  muhallebi:
    target: muhallebi
    english: milk pudding
    description: A smooth pudding set with rice flour or starch.
    usualIngredients: [milk, gluten]
  tavukgogsu:
    target: tavukgöğsü
    english: chicken breast pudding
    description: A chewy sweet milk pudding made with shredded chicken.
    usualIngredients: [milk, meat, gluten]
  kazandibi:
    target: kazandibi
    english: caramelised milk pudding
    description: A pudding with a burnt base, sometimes made with chicken breast.
    usualIngredients: [milk, gluten, meat]
  keskul:
    target: keşkül
    english: almond pudding
    description: A milk pudding with ground almonds.
    usualIngredients: [milk, tree_nuts, egg, gluten]
  supangle:
    target: supangle
    english: chocolate pudding
    description: Chocolate pudding over a piece of cake.
    usualIngredients: [milk, gluten, egg, soy, tree_nuts]
  asure:
    target: aşure
    english: Noah’s pudding
    description: Wheat, beans and dried fruit topped with nuts and seeds.
    usualIngredients: [gluten, tree_nuts, peanuts, sesame, sulphites]
  gullac:
    target: güllaç
    english: rose milk wafers
    description: Starch wafers soaked in milk with nuts, eaten in Ramadan.
    usualIngredients: [milk, tree_nuts, gluten]
  revani:
    target: revani
    english: semolina cake
    description: A sponge soaked in lemon syrup.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  sekerpare:
    target: şekerpare
    english: syrup biscuits
    description: Soft semolina biscuits in syrup, each topped with a nut.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  tulumba:
    target: tulumba
    english: fried syrup fingers
    description: Ridged pieces of fried dough in syrup.
    usualIngredients: [gluten, egg, milk]
  lokma:
    target: lokma
    english: syrup doughnuts
    description: Small balls of fried dough in syrup.
    usualIngredients: [gluten]
  sambali:
    target: şambali
    english: Izmir semolina cake
    description: A dense syrup cake topped with peanuts or almonds.
    usualIngredients: [gluten, milk, peanuts, tree_nuts]
  kemalpasa_tatlisi:
    target: Kemalpaşa tatlısı
    english: cheese dumplings in syrup
    description: Small baked cheese dumplings boiled in syrup.
    usualIngredients: [gluten, milk, egg]
  irmik_helvasi:
    target: irmik helvası
    english: semolina halva
    description: Warm buttery semolina with pine nuts, often round ice cream.
    usualIngredients: [gluten, milk, tree_nuts]
  tahin_helvasi:
    target: tahin helvası
    english: tahini halva
    description: A crumbly sesame sweet, often with pistachios.
    usualIngredients: [sesame, tree_nuts]
  hosmerim:
    target: höşmerim
    english: cheese halva
    description: A sweet of fresh cheese, semolina and sugar.
    usualIngredients: [milk, gluten, egg]
  kabak_tatlisi:
    target: kabak tatlısı
    english: candied pumpkin
    description: Pumpkin in syrup with tahini and walnuts.
    usualIngredients: [sesame, tree_nuts, milk]
  ayva_tatlisi:
    target: ayva tatlısı
    english: poached quince
    description: Half a quince in red syrup with clotted cream and nuts.
    usualIngredients: [milk, tree_nuts]
  incir_tatlisi:
    target: incir tatlısı
    english: poached figs
    description: Dried figs stuffed with walnuts, with clotted cream.
    usualIngredients: [tree_nuts, milk]
  lokum:
    target: lokum
    english: Turkish delight
    description: Soft starch sweets, often with nuts.
    usualIngredients: [tree_nuts, gluten]
  pismaniye:
    target: pişmaniye
    english: floss halva
    description: Fine strands of sugar, flour and butter.
    usualIngredients: [gluten, milk, tree_nuts]
  kestane_sekeri:
    target: kestane şekeri
    english: candied chestnuts
    description: Chestnuts in syrup, a Bursa speciality.
    usualIngredients: [tree_nuts]
  cezerye:
    target: cezerye
    english: carrot sweet
    description: Chewy carrot paste with nuts and coconut.
    usualIngredients: [tree_nuts]
  cevizli_sucuk:
    target: cevizli sucuk
    english: walnuts in grape jelly
    description: A string of walnuts dipped in thickened grape juice.
    usualIngredients: [tree_nuts, gluten]
  maras_dondurmasi:
    target: Maraş dondurması
    english: chewy ice cream
    description: Goat’s milk ice cream thickened with orchid root, often with pistachios.
    usualIngredients: [milk, tree_nuts]
  trilece:
    target: trileçe
    english: three-milk cake
    description: A sponge soaked in milk under caramel.
    usualIngredients: [gluten, milk, egg]
  profiterol:
    target: profiterol
    english: profiteroles
    description: Cream buns under chocolate sauce.
    usualIngredients: [gluten, milk, egg, soy, tree_nuts]
  laz_boregi:
    target: Laz böreği
    english: custard baklava
    description: Filo filled with custard and soaked in syrup, often with hazelnuts.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  yas_pasta:
    target: yaş pasta
    english: cream cake
    description: A layered sponge with cream and fruit or chocolate.
    usualIngredients: [gluten, milk, egg, soy, tree_nuts]
  acibadem_kurabiyesi:
    target: acıbadem kurabiyesi
    english: almond macaroon
    description: A large chewy biscuit of ground nuts and egg white.
    usualIngredients: [tree_nuts, egg]
  hosaf:
    target: hoşaf
    english: dried fruit compote
    description: Stewed dried fruit served cold in its juice.
    usualIngredients: [sulphites]
Drinks:
  cay:
    target: çay
    english: tea
    description: Strong black tea in a small glass.
  turk_kahvesi:
    target: Türk kahvesi
    english: Turkish coffee
    description: A small cup of unfiltered coffee, sweetened as it brews.
  menengic_kahvesi:
    target: menengiç kahvesi
    english: wild pistachio coffee
    description: A creamy drink of roasted terebinth berries and milk.
    usualIngredients: [tree_nuts, milk]
  dibek_kahvesi:
    target: dibek kahvesi
    english: pounded coffee
    description: A mild coffee, often blended with spices, creamer and terebinth.
    usualIngredients: [milk, tree_nuts]
  mirra:
    target: mırra
    english: bitter coffee
    description: A sip of very strong, repeatedly boiled coffee.
  ada_cayi:
    target: ada çayı
    english: sage tea
    description: An infusion of dried sage.
  ihlamur:
    target: ıhlamur
    english: linden tea
    description: An infusion of lime blossom.
  elma_cayi:
    target: elma çayı
    english: apple tea
    description: A sweet apple-flavoured hot drink.
  kusburnu:
    target: kuşburnu
    english: rosehip tea
    description: A tart red infusion.
  salep:
    target: salep
    english: hot orchid milk
    description: Sweet thickened milk with cinnamon.
    usualIngredients: [milk]
  boza:
    target: boza
    english: fermented millet drink
    description: A thick, sweet-sour winter drink with a little alcohol, often made with wheat too.
    usualIngredients: [gluten, alcohol]
  ayran:
    target: ayran
    english: salted yoghurt drink
    description: Yoghurt whisked with water and salt.
    usualIngredients: [milk]
  salgam:
    target: şalgam
    english: pickled carrot juice
    description: A salty purple drink fermented with bulgur, hot or mild.
    usualIngredients: [gluten]
  tursu_suyu:
    target: turşu suyu
    english: pickle juice
    description: A glass of sour brine with pickles.
    usualIngredients: [sulphites]
  serbet:
    target: şerbet
    english: sherbet
    description: A sweet cold drink of fruit, flowers or spices.
  sira:
    target: şıra
    english: grape must
    description: Lightly fermented grape juice, which can have a little alcohol.
    usualIngredients: [alcohol, sulphites]
  limonata:
    target: limonata
    english: lemonade
    description: Still, sweet lemonade.
  nar_suyu:
    target: nar suyu
    english: pomegranate juice
    description: Freshly pressed pomegranate.
  visne_suyu:
    target: vişne suyu
    english: sour cherry juice
    description: A sweetened dark red juice.
  gazoz:
    target: gazoz
    english: fizzy pop
    description: A clear, sweet fizzy drink.
  maden_suyu:
    target: maden suyu
    english: sparkling mineral water
    description: A small bottle of fizzy water, also called soda.
  raki:
    target: rakı
    english: rakı
    description: A strong aniseed spirit that turns white with water.
    usualIngredients: [alcohol]
  fici_bira:
    target: fıçı bira
    english: draught beer
    description: Usually a pale lager.
    usualIngredients: [gluten, alcohol]
  kirmizi_sarap:
    target: kırmızı şarap
    english: red wine
    description: Local grapes include Öküzgözü, Boğazkere and Kalecik Karası.
    usualIngredients: [alcohol, sulphites]
  beyaz_sarap:
    target: beyaz şarap
    english: white wine
    description: Local grapes include Narince and Emir.
    usualIngredients: [alcohol, sulphites]
  roze_sarap:
    target: roze şarap
    english: rosé wine
    description: Pink wine, served chilled.
    usualIngredients: [alcohol, sulphites]
  meyve_sarabi:
    target: meyve şarabı
    english: fruit wine
    description: Sweet wine flavoured with fruit, a Şirince speciality.
    usualIngredients: [alcohol, sulphites]
Cooking terms:
  izgara:
    target: ızgara
    english: grilled
    description: Cooked on a grill or over charcoal.
  tava:
    target: tava
    english: pan-fried
    description: Fried, often in flour, or baked in a shallow pan.
  kizartma:
    target: kızartma
    english: fried
    description: Fried in plenty of oil.
  firinda:
    target: fırında
    english: baked
    description: Cooked in the oven.
  haslama:
    target: haşlama
    english: boiled
    description: Simmered in water or broth.
  bugulama:
    target: buğulama
    english: steamed
    description: Cooked covered in a little liquid.
  kozde:
    target: közde
    english: ember-cooked
    description: Charred in hot embers.
  kiremitte:
    target: kiremitte
    english: baked on a tile
    description: Baked in a flat clay dish, usually with butter.
    usualIngredients: [milk]
  sote:
    target: sote
    english: sautéed
    description: Cut small and tossed in a pan.
  pane:
    target: pane
    english: breaded
    description: Coated in egg and breadcrumbs and fried.
    usualIngredients: [gluten, egg]
  fume:
    target: füme
    english: smoked
    description: Cured with smoke.
  cig:
    target: çiğ
    english: raw
    description: Served uncooked.
  dolma:
    target: dolma
    english: stuffed
    description: Filled, usually with rice or mince.
  sarma:
    target: sarma
    english: rolled
    description: Wrapped in a leaf or in pastry.
  zeytinyagli:
    target: zeytinyağlı
    english: cooked in olive oil
    description: Vegetables braised in olive oil and served cold.
  etli:
    target: etli
    english: with meat
    description: Cooked with beef or lamb.
    usualIngredients: [meat]
  kiymali:
    target: kıymalı
    english: with mince
    description: Filled or cooked with minced meat.
    usualIngredients: [meat]
  peynirli:
    target: peynirli
    english: with cheese
    description: Filled or topped with cheese.
    usualIngredients: [milk]
  yogurtlu:
    target: yoğurtlu
    english: with yoghurt
    description: Served with yoghurt, usually with garlic.
    usualIngredients: [milk]
  tereyagli:
    target: tereyağlı
    english: with butter
    description: Cooked in or topped with butter.
    usualIngredients: [milk]
  kaymakli:
    target: kaymaklı
    english: with clotted cream
    description: Served or filled with clotted cream.
    usualIngredients: [milk]
  fistikli:
    target: fıstıklı
    english: with nuts
    description: Usually with pistachios, but it can mean pine nuts or peanuts.
    usualIngredients: [tree_nuts, peanuts]
  cevizli:
    target: cevizli
    english: with walnuts
    description: Filled or topped with walnuts.
    usualIngredients: [tree_nuts]
  tahinli:
    target: tahinli
    english: with tahini
    description: Made with sesame paste.
    usualIngredients: [sesame]
  terbiyeli:
    target: terbiyeli
    english: thickened or marinated
    description: A soup thickened with egg, lemon, yoghurt and flour, or marinated meat.
    usualIngredients: [egg, milk, gluten]
  acili:
    target: acılı
    english: spicy
    description: Made with hot pepper.
  acisiz:
    target: acısız
    english: mild
    description: The milder version of a spicy dish.
  eksili:
    target: ekşili
    english: sour
    description: Sharpened with lemon, sumac or pomegranate.
  sade:
    target: sade
    english: plain
    description: Served plain; of coffee, unsweetened.
  karisik:
    target: karışık
    english: mixed
    description: An assortment, or with all the toppings.
  az_pismis:
    target: az pişmiş
    english: rare
    description: Lightly cooked.
  iyi_pismis:
    target: iyi pişmiş
    english: well done
    description: Cooked right through.
  porsiyon:
    target: porsiyon
    english: portion
    description: Served on a plate instead of in bread.
  pilav_ustu:
    target: pilav üstü
    english: over rice
    description: Served on top of rice pilaf.
    usualIngredients: [milk, gluten]
  ara_sicak:
    target: ara sıcak
    english: hot starter
    description: A hot dish between the cold meze and the main course.
  ana_yemek:
    target: ana yemek
    english: main course
    description: The main dish of the meal.
  sulu_yemek:
    target: sulu yemek
    english: stewed dishes
    description: Ready-cooked home-style dishes from the counter.
  gunun_yemegi:
    target: günün yemeği
    english: dish of the day
    description: What the kitchen has cooked today.
  ikram:
    target: ikram
    english: on the house
    description: Offered without charge.
  nar_eksisi:
    target: nar ekşisi
    english: pomegranate molasses
    description: A sour dark syrup used on salads.
  pul_biber:
    target: pul biber
    english: chilli flakes
    description: Crushed red pepper, found on most tables.
  isot:
    target: isot
    english: Urfa pepper
    description: Dark, smoky chilli flakes.
  sumak:
    target: sumak
    english: sumac
    description: A sour red spice from a relative of the cashew and pistachio.
  salca:
    target: salça
    english: tomato or pepper paste
    description: The base of most stews.
