Soups:
  bramboracka:
    target: bramboračka
    english: potato soup
    description: Thick potato soup with mushrooms, root vegetables and marjoram.
    usualIngredients: [gluten, milk, celery]
  cesnecka:
    target: česnečka
    english: garlic soup
    description: Garlic broth with potato and croutons, often with cheese, ham or egg.
    usualIngredients: [gluten, egg, milk, celery, meat, pork]
  kulajda:
    target: kulajda
    english: creamy dill and mushroom soup
    description: Sweet and sour cream soup with potato, mushrooms, dill and an egg.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat]
  zelnacka:
    target: zelňačka
    english: sauerkraut soup
    description: Sauerkraut and potato soup with smoked sausage and cream.
    usualIngredients: [gluten, milk, meat, pork]
  valasska_kyselice:
    target: valašská kyselice
    english: Wallachian sour soup
    description: Creamy sauerkraut soup with bacon and sausage, from eastern Moravia.
    usualIngredients: [gluten, milk, meat, pork]
  krkonosske_kyselo:
    target: krkonošské kyselo
    english: Krkonoše sourdough soup
    description: Rye sourdough soup with mushrooms, potato and scrambled egg.
    usualIngredients: [gluten, egg, milk]
  drstkova_polevka:
    target: dršťková polévka
    english: tripe soup
    description: Strips of beef tripe in a thick paprika soup with marjoram.
    usualIngredients: [gluten, celery, meat, pork, offal]
  gulasova_polevka:
    target: gulášová polévka
    english: goulash soup
    description: Thick paprika soup with diced beef and potato, started in lard.
    usualIngredients: [gluten, celery, meat, pork]
  hovezi_vyvar:
    target: hovězí vývar
    english: beef broth
    description: Clear beef soup with root vegetables and noodles.
    usualIngredients: [gluten, egg, celery, meat]
  kureci_vyvar:
    target: kuřecí vývar
    english: chicken broth
    description: Clear chicken soup with root vegetables and noodles.
    usualIngredients: [gluten, egg, celery, meat]
  slepici_polevka:
    target: slepičí polévka
    english: hen soup
    description: Rich clear soup from a boiling fowl, with meat and noodles.
    usualIngredients: [gluten, egg, celery, meat]
  polevka_s_jatrovymi_knedlicky:
    target: polévka s játrovými knedlíčky
    english: liver dumpling soup
    description: Meat broth with small dumplings of liver and breadcrumbs.
    usualIngredients: [gluten, egg, milk, celery, meat, pork, offal]
  frankfurtska_polevka:
    target: frankfurtská polévka
    english: frankfurter soup
    description: Creamy paprika soup with sliced sausage and potato.
    usualIngredients: [gluten, milk, celery, meat, pork]
  hrachova_polevka:
    target: hrachová polévka
    english: pea soup
    description: Thick dried-pea soup with smoked meat and croutons.
    usualIngredients: [gluten, celery, meat, pork]
  cockova_polevka:
    target: čočková polévka
    english: lentil soup
    description: Lentil soup with garlic and marjoram, often with sausage.
    usualIngredients: [gluten, celery, meat, pork]
  fazolova_polevka:
    target: fazolová polévka
    english: bean soup
    description: Thick bean soup, usually with smoked meat.
    usualIngredients: [gluten, celery, meat, pork]
  houbova_polevka:
    target: houbová polévka
    english: mushroom soup
    description: Wild mushrooms and potato in a creamy soup.
    usualIngredients: [gluten, milk, celery]
  rajska_polevka:
    target: rajská polévka
    english: tomato soup
    description: Sweetish tomato soup with pasta or rice.
    usualIngredients: [gluten, egg, milk, celery]
  rybi_polevka:
    target: rybí polévka
    english: fish soup
    description: Carp soup with roe, root vegetables and croutons, eaten at Christmas.
    usualIngredients: [gluten, fish, milk, celery]
  cibulacka:
    target: cibulačka
    english: onion soup
    description: Onions in meat stock with croutons and cheese.
    usualIngredients: [gluten, milk, celery, meat]
  kvetakova_polevka:
    target: květáková polévka
    english: cauliflower soup
    description: Creamy cauliflower soup thickened with a roux.
    usualIngredients: [gluten, egg, milk, celery]
  zeleninova_polevka:
    target: zeleninová polévka
    english: vegetable soup
    description: Diced vegetables in a light soup, often made with meat stock.
    usualIngredients: [gluten, milk, celery, meat]
  dynovy_krem:
    target: dýňový krém
    english: cream of pumpkin soup
    description: Smooth pumpkin soup with cream.
    usualIngredients: [milk, celery]
  brokolicovy_krem:
    target: brokolicový krém
    english: cream of broccoli soup
    description: Smooth broccoli soup with cream and croutons.
    usualIngredients: [gluten, milk, celery]
  porkova_polevka:
    target: pórková polévka
    english: leek soup
    description: Leek and potato soup with egg stirred in.
    usualIngredients: [gluten, egg, milk, celery]
  zabijackova_polevka:
    target: zabijačková polévka
    english: black pudding soup
    description: Dark pork broth with blood, barley and garlic.
    usualIngredients: [gluten, celery, meat, pork, offal]
  borsc:
    target: boršč
    english: borscht
    description: Beetroot and cabbage soup with meat and soured cream.
    usualIngredients: [milk, celery, meat, pork]
Starters and pub snacks:
  utopenec:
    target: utopenec
    english: pickled sausage
    description: A fat cold sausage pickled in vinegar with onion, served with bread.
    usualIngredients: [gluten, mustard, sulphites, meat, pork]
  nakladany_hermelin:
    target: nakládaný hermelín
    english: marinated soft cheese
    description: Camembert-style cheese steeped in oil, garlic and chilli, served with bread.
    usualIngredients: [gluten, milk]
  tlacenka:
    target: tlačenka
    english: brawn
    description: Cold jellied pork and offal with raw onion, vinegar and bread.
    usualIngredients: [gluten, sulphites, meat, pork, offal]
  tatarak:
    target: tatarák
    english: steak tartare
    description: Raw minced beef with raw egg yolk, served with fried bread and garlic.
    usualIngredients: [gluten, egg, fish, mustard, meat]
  topinka:
    target: topinka
    english: fried bread
    description: Rye bread fried in lard or oil and rubbed with garlic.
    usualIngredients: [gluten, meat, pork]
  dabelska_topinka:
    target: ďábelská topinka
    english: devilled toast
    description: Fried bread topped with spicy meat and grated cheese.
    usualIngredients: [gluten, soy, milk, meat, pork]
  chlebicek:
    target: chlebíček
    english: open sandwich
    description: White bread with potato salad, ham and egg or another topping.
    usualIngredients: [gluten, egg, milk, celery, mustard, meat, pork]
  prazska_sunka:
    target: pražská šunka
    english: Prague ham
    description: Lightly smoked cooked ham, often served with horseradish.
    usualIngredients: [sulphites, meat, pork]
  sunkova_rolka:
    target: šunková rolka
    english: ham roll
    description: Sliced ham rolled round horseradish cream.
    usualIngredients: [milk, sulphites, meat, pork]
  pastika:
    target: paštika
    english: pâté
    description: Liver pâté with bread, often with cranberries.
    usualIngredients: [gluten, egg, milk, meat, pork, offal, alcohol]
  skvarky:
    target: škvarky
    english: pork crackling
    description: Crisp pieces left from rendering pork fat.
    usualIngredients: [meat, pork]
  skvarkova_pomazanka:
    target: škvarková pomazánka
    english: crackling spread
    description: Minced crackling with onion and mustard on bread.
    usualIngredients: [gluten, egg, mustard, meat, pork]
  sulc:
    target: sulc
    english: pork in aspic
    description: Cold pork in jelly with vinegar and onion.
    usualIngredients: [celery, sulphites, meat, pork, offal]
  klobasa:
    target: klobása
    english: smoked sausage
    description: A paprika and garlic sausage with mustard, horseradish and bread.
    usualIngredients: [gluten, mustard, sulphites, meat, pork]
  parky:
    target: párky
    english: frankfurters
    description: Hot thin sausages with mustard and bread.
    usualIngredients: [gluten, soy, mustard, meat, pork]
  parek_v_rohliku:
    target: párek v rohlíku
    english: hot dog
    description: A frankfurter pushed into a hollowed roll with mustard or ketchup.
    usualIngredients: [gluten, soy, milk, mustard, meat, pork]
  spekacek:
    target: špekáček
    english: fat sausage
    description: A short sausage studded with bacon fat, grilled and served with mustard.
    usualIngredients: [gluten, mustard, meat, pork]
  burty_na_pivu:
    target: buřty na pivu
    english: sausages in beer
    description: Sausages baked with onion and peppers in a dark beer sauce.
    usualIngredients: [gluten, mustard, meat, pork, alcohol]
  jitrnice:
    target: jitrnice
    english: white pudding
    description: A soft sausage of pork, liver and bread with garlic and marjoram.
    usualIngredients: [gluten, meat, pork, offal]
  jelito:
    target: jelito
    english: black pudding
    description: A sausage of pork, blood and barley.
    usualIngredients: [gluten, meat, pork, offal]
  ovar:
    target: ovar
    english: boiled pork head
    description: Boiled fatty pork with horseradish, mustard and bread.
    usualIngredients: [gluten, mustard, sulphites, meat, pork, offal]
  matesy:
    target: matesy
    english: soused herring
    description: Salted herring fillets with onion, often in cream.
    usualIngredients: [fish, milk, mustard, sulphites]
  zavinac:
    target: zavináč
    english: rollmop
    description: Pickled herring rolled round cabbage and onion.
    usualIngredients: [fish, mustard, sulphites]
  bramborak:
    target: bramborák
    english: potato pancake
    description: Grated potato with garlic and marjoram, fried in lard or oil.
    usualIngredients: [gluten, egg, milk, meat, pork]
  cmunda:
    target: cmunda
    english: South Bohemian potato pancake
    description: A potato pancake, usually filled with smoked pork and sauerkraut.
    usualIngredients: [gluten, egg, milk, meat, pork]
  langos:
    target: langoš
    english: fried flatbread
    description: Deep-fried dough with garlic, ketchup and cheese.
    usualIngredients: [gluten, milk]
  oblozeny_talir:
    target: obložený talíř
    english: cold platter
    description: Sliced ham, salami and cheese with pickles and bread.
    usualIngredients: [gluten, milk, mustard, meat, pork]
  vajickova_pomazanka:
    target: vajíčková pomazánka
    english: egg spread
    description: Chopped egg with butter or mayonnaise and mustard on bread.
    usualIngredients: [gluten, egg, milk, mustard]
  ruske_vejce:
    target: ruské vejce
    english: Russian egg
    description: Boiled egg on potato salad with ham, salami and fish roe.
    usualIngredients: [egg, fish, milk, celery, mustard, meat, pork]
  hemenex:
    target: hemenex
    english: ham and eggs
    description: Eggs fried on slices of ham, served with bread.
    usualIngredients: [gluten, egg, milk, meat, pork]
  michana_vejce:
    target: míchaná vejce
    english: scrambled eggs
    description: Eggs scrambled in butter, often with onion, served with bread.
    usualIngredients: [gluten, egg, milk]
  omeleta:
    target: omeleta
    english: omelette
    description: A folded omelette, often with ham or cheese.
    usualIngredients: [egg, milk, meat, pork]
  uzeny_jazyk:
    target: uzený jazyk
    english: smoked tongue
    description: Sliced smoked beef or pork tongue with horseradish.
    usualIngredients: [sulphites, meat, pork, offal]
  morkove_kosti:
    target: morkové kosti
    english: marrow bones
    description: Roast beef bones whose marrow is spread on toast.
    usualIngredients: [gluten, meat, offal]
  sneci:
    target: šneci
    english: snails
    description: Snails baked in herb butter, served with bread.
    usualIngredients: [gluten, molluscs, milk]
  krevetovy_koktejl:
    target: krevetový koktejl
    english: prawn cocktail
    description: Cold prawns in a pink mayonnaise sauce.
    usualIngredients: [crustaceans, egg, fish, mustard]
Main dishes:
  svickova:
    target: svíčková
    english: beef in cream sauce
    description: Bacon-larded beef in a creamy root vegetable sauce, with bread dumplings and cranberries; “svíčková” on a steak list means beef fillet.
    usualIngredients: [gluten, egg, milk, celery, mustard, sulphites, meat, pork]
  vepro_knedlo_zelo:
    target: vepřo knedlo zelo
    english: roast pork with dumplings and cabbage
    description: Caraway-roasted pork with dumplings and stewed cabbage.
    usualIngredients: [gluten, egg, milk, meat, pork]
  hovezi_gulas:
    target: hovězí guláš
    english: beef goulash
    description: Beef stewed with onion and paprika in lard, served with dumplings.
    usualIngredients: [gluten, egg, milk, meat, pork]
  segedinsky_gulas:
    target: segedínský guláš
    english: pork and sauerkraut goulash
    description: Pork stewed with sauerkraut, paprika and cream, served with dumplings.
    usualIngredients: [gluten, egg, milk, meat, pork]
  plzensky_gulas:
    target: plzeňský guláš
    english: Pilsen goulash
    description: Beef goulash cooked with beer and topped with raw onion, served with dumplings.
    usualIngredients: [gluten, egg, milk, meat, pork, alcohol]
  kanci_gulas:
    target: kančí guláš
    english: wild boar goulash
    description: Wild boar stewed with juniper and red wine, served with dumplings.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  burtgulas:
    target: buřtguláš
    english: sausage goulash
    description: Sausage and potato in a paprika gravy, served with bread.
    usualIngredients: [gluten, meat, pork]
  veprovy_rizek:
    target: vepřový řízek
    english: pork schnitzel
    description: Pork beaten flat, breaded and fried.
    usualIngredients: [gluten, egg, milk, meat, pork]
  kureci_rizek:
    target: kuřecí řízek
    english: chicken schnitzel
    description: Chicken breast, breaded and fried.
    usualIngredients: [gluten, egg, milk, meat]
  vidensky_rizek:
    target: vídeňský řízek
    english: Wiener schnitzel
    description: Thin veal, breaded and fried in butter or lard.
    usualIngredients: [gluten, egg, milk, meat, pork]
  holandsky_rizek:
    target: holandský řízek
    english: minced pork and cheese schnitzel
    description: A breaded, fried patty of minced pork and cheese.
    usualIngredients: [gluten, egg, milk, meat, pork]
  smazeny_syr:
    target: smažený sýr
    english: fried cheese
    description: A breaded slab of cheese, usually with chips and tartare sauce.
    usualIngredients: [gluten, egg, milk, mustard]
  smazeny_hermelin:
    target: smažený hermelín
    english: fried soft cheese
    description: A whole Camembert-style cheese, breaded and fried, with tartare sauce or cranberries.
    usualIngredients: [gluten, egg, milk, mustard]
  smazeny_kvetak:
    target: smažený květák
    english: fried cauliflower
    description: Breaded cauliflower with potatoes and tartare sauce.
    usualIngredients: [gluten, egg, milk, mustard]
  smazene_zampiony:
    target: smažené žampiony
    english: fried mushrooms
    description: Breaded mushrooms with tartare sauce.
    usualIngredients: [gluten, egg, milk, mustard]
  smazeny_kapr:
    target: smažený kapr
    english: fried carp
    description: Breaded carp with many small bones, usually served with potato salad.
    usualIngredients: [gluten, egg, fish, milk, celery, mustard]
  pecena_kachna:
    target: pečená kachna
    english: roast duck
    description: Caraway-roasted duck with red cabbage and dumplings.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork]
  pecena_husa:
    target: pečená husa
    english: roast goose
    description: Roast goose with cabbage and dumplings, eaten around St Martin’s Day.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork]
  pecene_koleno:
    target: pečené koleno
    english: roast pork knuckle
    description: A huge knuckle on the bone, often basted in beer, with mustard, horseradish and bread.
    usualIngredients: [gluten, mustard, sulphites, meat, pork, alcohol]
  pecena_zebra:
    target: pečená žebra
    english: roast ribs
    description: Marinated pork ribs with mustard, horseradish and bread.
    usualIngredients: [gluten, soy, mustard, sulphites, meat, pork, alcohol]
  pecene_kure:
    target: pečené kuře
    english: roast chicken
    description: A butter-roasted chicken quarter, often with bread and bacon stuffing.
    usualIngredients: [gluten, egg, milk, meat, pork]
  moravsky_vrabec:
    target: moravský vrabec
    english: roast pork pieces
    description: Chunks of fatty pork roasted with garlic, with cabbage and dumplings; the name means Moravian sparrow.
    usualIngredients: [gluten, egg, milk, meat, pork]
  vypecky:
    target: výpečky
    english: roast pork belly pieces
    description: Pork roasted in its fat, served with spinach or cabbage and dumplings.
    usualIngredients: [gluten, egg, milk, meat, pork]
  spanelsky_ptacek:
    target: španělský ptáček
    english: stuffed beef roll
    description: Beef rolled round bacon, sausage, egg and gherkin, in gravy.
    usualIngredients: [gluten, egg, celery, mustard, meat, pork]
  znojemska_pecene:
    target: znojemská pečeně
    english: Znojmo pot roast
    description: Braised beef in a gravy with gherkins and bacon.
    usualIngredients: [gluten, milk, celery, mustard, meat, pork]
  rajska_omacka:
    target: rajská omáčka
    english: beef in tomato sauce
    description: Beef or meatballs in a sweet spiced tomato sauce, with dumplings or pasta.
    usualIngredients: [gluten, egg, milk, celery, meat, pork]
  koprova_omacka:
    target: koprová omáčka
    english: dill sauce with beef or egg
    description: Sweet and sour creamy dill sauce with boiled beef or egg and dumplings.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat]
  krenova_omacka:
    target: křenová omáčka
    english: horseradish sauce with meat
    description: Creamy horseradish sauce with beef or smoked pork and dumplings.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork]
  houbova_omacka:
    target: houbová omáčka
    english: mushroom sauce with beef
    description: Creamy mushroom sauce with beef and dumplings.
    usualIngredients: [gluten, egg, milk, celery, meat]
  kure_na_paprice:
    target: kuře na paprice
    english: chicken paprika
    description: Chicken in a creamy paprika sauce, with dumplings or pasta.
    usualIngredients: [gluten, egg, milk, celery, meat]
  kralik_na_smetane:
    target: králík na smetaně
    english: rabbit in cream sauce
    description: Bacon-larded rabbit in a creamy vegetable sauce, with dumplings.
    usualIngredients: [gluten, egg, milk, celery, mustard, sulphites, meat, pork]
  plnene_papriky:
    target: plněné papriky
    english: stuffed peppers
    description: Peppers filled with minced meat, in sweet tomato sauce.
    usualIngredients: [gluten, egg, milk, celery, meat, pork]
  sekana:
    target: sekaná
    english: meatloaf
    description: Baked minced pork and beef with garlic and marjoram.
    usualIngredients: [gluten, egg, milk, mustard, meat, pork]
  karbanatek:
    target: karbanátek
    english: rissole
    description: A fried patty of minced pork and beef, often breaded.
    usualIngredients: [gluten, egg, milk, meat, pork]
  cevabcici:
    target: čevabčiči
    english: minced meat rolls
    description: Grilled rolls of spiced mince with raw onion and mustard.
    usualIngredients: [gluten, egg, mustard, meat, pork]
  uzene_se_zelim:
    target: uzené se zelím
    english: smoked pork with cabbage
    description: Boiled smoked pork with sauerkraut and potato dumplings.
    usualIngredients: [gluten, egg, meat, pork]
  plnene_bramborove_knedliky:
    target: plněné bramborové knedlíky
    english: stuffed potato dumplings
    description: Dumplings filled with smoked pork, with cabbage and fried onion.
    usualIngredients: [gluten, egg, meat, pork]
  cocka_na_kyselo:
    target: čočka na kyselo
    english: sour lentils
    description: Lentils sharpened with vinegar, with egg or sausage and a gherkin.
    usualIngredients: [gluten, egg, mustard, sulphites, meat, pork]
  hrachova_kase:
    target: hrachová kaše
    english: pease pudding
    description: Mashed dried peas with smoked pork, fried onion and a gherkin.
    usualIngredients: [gluten, mustard, meat, pork]
  sunkofleky:
    target: šunkofleky
    english: ham and pasta bake
    description: Pasta squares baked with smoked pork and egg.
    usualIngredients: [gluten, egg, milk, meat, pork]
  francouzske_brambory:
    target: francouzské brambory
    english: potato and sausage bake
    description: Sliced potato baked with sausage, egg and cream.
    usualIngredients: [egg, milk, mustard, meat, pork]
  houbovy_kuba:
    target: houbový kuba
    english: barley and mushroom bake
    description: Barley baked with wild mushrooms, garlic and lard.
    usualIngredients: [gluten, meat, pork]
  halusky_s_brynzou:
    target: halušky s brynzou
    english: potato gnocchi with sheep’s cheese
    description: Small Slovak dumplings with salty soft cheese and bacon.
    usualIngredients: [gluten, egg, milk, meat, pork]
  strapacky:
    target: strapačky
    english: potato gnocchi with sauerkraut
    description: Small dumplings tossed with sauerkraut and bacon.
    usualIngredients: [gluten, egg, meat, pork]
  katuv_sleh:
    target: katův šleh
    english: spicy meat stir-fry
    description: Strips of pork with peppers and chilli; the name means the executioner’s lash.
    usualIngredients: [gluten, soy, mustard, meat, pork]
  raznici:
    target: ražniči
    english: meat skewer
    description: Grilled pork, bacon, onion and peppers.
    usualIngredients: [meat, pork]
  jatra_na_cibulce:
    target: játra na cibulce
    english: liver and onions
    description: Pork liver in onion gravy.
    usualIngredients: [gluten, meat, pork, offal]
  veprova_licka:
    target: vepřová líčka
    english: braised pork cheeks
    description: Cheeks stewed in red wine with root vegetables, usually with mash.
    usualIngredients: [gluten, milk, celery, sulphites, meat, pork, alcohol]
  kanci_se_sipkovou_omackou:
    target: kančí se šípkovou omáčkou
    english: wild boar in rosehip sauce
    description: Braised boar in a sweet rosehip and wine sauce, with dumplings.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  biftek:
    target: biftek
    english: fillet steak
    description: A thick pan-fried beef steak, sometimes topped with an egg.
    usualIngredients: [egg, milk, meat]
  pstruh_na_masle:
    target: pstruh na másle
    english: trout in butter
    description: A whole floured trout fried in butter.
    usualIngredients: [gluten, fish, milk]
  kapr_nacerno:
    target: kapr načerno
    english: carp in black sauce
    description: Carp in a sweet sauce of prunes, nuts, gingerbread and beer.
    usualIngredients: [gluten, egg, fish, milk, tree_nuts, celery, sulphites, alcohol]
  rybi_file:
    target: rybí filé
    english: white fish fillet
    description: A sea fish fillet, baked in butter or breaded and fried.
    usualIngredients: [gluten, egg, fish, milk]
  rizoto:
    target: rizoto
    english: Czech risotto
    description: Rice mixed with pork or chicken and vegetables, topped with cheese.
    usualIngredients: [milk, celery, meat, pork]
  leco:
    target: lečo
    english: pepper and tomato stew
    description: Stewed peppers, tomato and onion with egg and sausage.
    usualIngredients: [gluten, egg, meat, pork]
  knedliky_s_vejcem:
    target: knedlíky s vejcem
    english: fried dumplings with egg
    description: Diced bread dumplings fried with egg, served with a gherkin.
    usualIngredients: [gluten, egg, milk, mustard, meat, pork]
  smazenice:
    target: smaženice
    english: wild mushroom scramble
    description: Wild mushrooms fried with onion, caraway and egg, served with bread.
    usualIngredients: [gluten, egg, milk]
Sides and salads:
  houskovy_knedlik:
    target: houskový knedlík
    english: bread dumplings
    description: Soft slices of a boiled loaf of dough and diced roll.
    usualIngredients: [gluten, egg, milk]
  bramborovy_knedlik:
    target: bramborový knedlík
    english: potato dumplings
    description: Dense slices of boiled potato dough.
    usualIngredients: [gluten, egg]
  karlovarsky_knedlik:
    target: karlovarský knedlík
    english: Karlovy Vary dumplings
    description: Slices of a herby dumpling made from cubes of roll.
    usualIngredients: [gluten, egg, milk]
  spekovy_knedlik:
    target: špekový knedlík
    english: bacon dumplings
    description: Bread dumplings with fried bacon mixed in.
    usualIngredients: [gluten, egg, milk, meat, pork]
  chlupate_knedliky:
    target: chlupaté knedlíky
    english: raw-potato dumplings
    description: Rough little dumplings of grated potato, dressed with lard and onion.
    usualIngredients: [gluten, egg, meat, pork]
  varene_brambory:
    target: vařené brambory
    english: boiled potatoes
    description: Peeled boiled potatoes, usually buttered.
    usualIngredients: [milk]
  bramborova_kase:
    target: bramborová kaše
    english: mashed potato
    description: Potato mashed with milk and butter.
    usualIngredients: [milk]
  stouchane_brambory:
    target: šťouchané brambory
    english: crushed potatoes
    description: Roughly mashed potato with onion and often bacon.
    usualIngredients: [milk, meat, pork]
  americke_brambory:
    target: americké brambory
    english: potato wedges
    description: Seasoned wedges, roasted or deep-fried.
    usualIngredients: [gluten]
  opekane_brambory:
    target: opékané brambory
    english: sauté potatoes
    description: Boiled potatoes browned in a pan.
  hranolky:
    target: hranolky
    english: chips
    description: Deep-fried potato, often from the same fryer as breaded dishes.
  krokety:
    target: krokety
    english: croquettes
    description: Small deep-fried balls of potato dough.
    usualIngredients: [gluten, egg, milk]
  bramboracky:
    target: bramboráčky
    english: small potato pancakes
    description: Little garlic potato pancakes, fried in lard or oil.
    usualIngredients: [gluten, egg, milk, meat, pork]
  bramborovy_salat:
    target: bramborový salát
    english: potato salad
    description: Potato, root vegetables, egg and gherkin in mayonnaise, sometimes with salami.
    usualIngredients: [egg, celery, mustard, meat, pork]
  lokse:
    target: lokše
    english: potato flatbreads
    description: Thin potato pancakes brushed with lard or goose fat.
    usualIngredients: [gluten, meat, pork]
  dusena_ryze:
    target: dušená rýže
    english: steamed rice
    description: White rice cooked with a little onion.
  testoviny:
    target: těstoviny
    english: pasta
    description: Boiled wheat pasta.
    usualIngredients: [gluten, egg]
  noky:
    target: noky
    english: gnocchi
    description: Small soft dumplings of flour or potato.
    usualIngredients: [gluten, egg, milk]
  kroupy:
    target: kroupy
    english: pearl barley
    description: Boiled barley grains.
    usualIngredients: [gluten]
  pohankova_kase:
    target: pohanková kaše
    english: buckwheat porridge
    description: Boiled buckwheat with butter, a Wallachian staple.
    usualIngredients: [buckwheat, milk]
  dusene_zeli:
    target: dušené zelí
    english: stewed cabbage
    description: Sweet and sour cabbage cooked in lard and thickened with flour.
    usualIngredients: [gluten, sulphites, meat, pork]
  cervene_zeli:
    target: červené zelí
    english: red cabbage
    description: Red cabbage stewed with apple, wine and lard.
    usualIngredients: [gluten, sulphites, meat, pork, alcohol]
  kysane_zeli:
    target: kysané zelí
    english: sauerkraut
    description: Fermented white cabbage with caraway.
  duseny_spenat:
    target: dušený špenát
    english: creamed spinach
    description: Spinach purée with garlic, thickened with flour and egg and often started in lard.
    usualIngredients: [gluten, egg, milk, meat, pork]
  fazolky_na_slanine:
    target: fazolky na slanině
    english: green beans with bacon
    description: Green beans fried with bacon and garlic.
    usualIngredients: [meat, pork]
  grilovana_zelenina:
    target: grilovaná zelenina
    english: grilled vegetables
    description: Usually peppers, courgette and onion.
  zeleninova_obloha:
    target: zeleninová obloha
    english: salad garnish
    description: A little raw or pickled vegetable beside the dish.
    usualIngredients: [mustard]
  okurkovy_salat:
    target: okurkový salát
    english: cucumber salad
    description: Grated cucumber in sweetened vinegar water.
    usualIngredients: [sulphites]
  rajcatovy_salat:
    target: rajčatový salát
    english: tomato salad
    description: Tomato and onion in a sweet vinegar dressing.
    usualIngredients: [sulphites]
  zelny_salat:
    target: zelný salát
    english: cabbage salad
    description: Shredded cabbage in a sweet vinegar dressing.
    usualIngredients: [sulphites]
  sopsky_salat:
    target: šopský salát
    english: Balkan salad
    description: Tomato, cucumber and pepper under grated salty cheese.
    usualIngredients: [milk, sulphites]
  michany_salat:
    target: míchaný salát
    english: mixed salad
    description: Chopped raw vegetables with a light dressing.
    usualIngredients: [sulphites]
  vlassky_salat:
    target: vlašský salát
    english: salami and mayonnaise salad
    description: Strips of salami, potato, peas and gherkin in mayonnaise.
    usualIngredients: [egg, soy, celery, mustard, meat, pork]
  kysela_okurka:
    target: kyselá okurka
    english: pickled gherkin
    description: A gherkin in sweet vinegar with dill and mustard seed.
    usualIngredients: [mustard, sulphites]
  tatarska_omacka:
    target: tatarská omáčka
    english: tartare sauce
    description: Mayonnaise with chopped gherkin and onion, also called tatarka.
    usualIngredients: [egg, milk, mustard]
  kren:
    target: křen
    english: horseradish
    description: Hot grated root, served with smoked meat.
    usualIngredients: [sulphites]
  brusinky:
    target: brusinky
    english: cranberries
    description: A sweet preserve of wild red berries, served with meat.
  kompot:
    target: kompot
    english: stewed fruit
    description: Fruit in syrup, served beside a main dish.
Desserts and cakes:
  ovocne_knedliky:
    target: ovocné knedlíky
    english: fruit dumplings
    description: Dumplings filled with fruit under butter, sugar and curd cheese, often eaten as a main course.
    usualIngredients: [gluten, egg, milk]
  svestkove_knedliky:
    target: švestkové knedlíky
    english: plum dumplings
    description: Whole plums boiled in dough, with butter and poppy seed or curd cheese.
    usualIngredients: [gluten, egg, milk]
  boruvkove_knedliky:
    target: borůvkové knedlíky
    english: bilberry dumplings
    description: Yeast dumplings filled with bilberries, with butter and cream.
    usualIngredients: [gluten, egg, milk]
  palacinky:
    target: palačinky
    english: pancakes
    description: Thin rolled pancakes with jam, fruit or cream.
    usualIngredients: [gluten, egg, milk]
  livance:
    target: lívance
    english: small thick pancakes
    description: Yeast pancakes with fruit and soured cream.
    usualIngredients: [gluten, egg, milk]
  buchty:
    target: buchty
    english: filled sweet buns
    description: Baked yeast buns with poppy seed, plum jam or curd cheese, sometimes brushed with lard.
    usualIngredients: [gluten, egg, milk, meat, pork]
  buchticky_s_kremem:
    target: buchtičky s krémem
    english: little buns in custard
    description: Tiny yeast buns in a warm vanilla and rum sauce.
    usualIngredients: [gluten, egg, milk, alcohol]
  zemlovka:
    target: žemlovka
    english: apple bread pudding
    description: Rolls soaked in milk and egg, baked with apples and raisins.
    usualIngredients: [gluten, egg, milk, sulphites]
  skubanky:
    target: škubánky
    english: potato mash with poppy seed
    description: Spoonfuls of potato and flour with butter or lard, poppy seed and sugar.
    usualIngredients: [gluten, milk, meat, pork]
  sulanky_s_makem:
    target: šulánky s mákem
    english: poppy-seed noodles
    description: Rolls of potato dough with butter, poppy seed and sugar.
    usualIngredients: [gluten, egg, milk]
  krupicova_kase:
    target: krupicová kaše
    english: semolina pudding
    description: Hot semolina with butter, sugar and cocoa.
    usualIngredients: [gluten, milk]
  ryzovy_nakyp:
    target: rýžový nákyp
    english: baked rice pudding
    description: Rice baked with milk, egg and fruit.
    usualIngredients: [gluten, egg, milk, sulphites]
  jablecny_zavin:
    target: jablečný závin
    english: apple strudel
    description: Thin pastry rolled round apple, raisins and walnuts, also called štrúdl.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, alcohol]
  kolac:
    target: koláč
    english: round sweet bun
    description: A flat yeast bun topped with curd cheese, poppy seed or plum jam.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  frgal:
    target: frgál
    english: Wallachian tart
    description: A very large thin yeast tart with pear, curd cheese or poppy seed and crumble.
    usualIngredients: [gluten, egg, milk, alcohol]
  babovka:
    target: bábovka
    english: ring cake
    description: A plain or marbled sponge baked in a fluted tin.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  bublanina:
    target: bublanina
    english: fruit sponge
    description: A tray sponge with cherries or other fruit sunk into it.
    usualIngredients: [gluten, egg, milk]
  makovec:
    target: makovec
    english: poppy-seed cake
    description: A moist dark cake of ground poppy seed.
    usualIngredients: [gluten, egg, milk]
  pernik:
    target: perník
    english: gingerbread
    description: A spiced honey cake or iced biscuit, the speciality of Pardubice.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  medovnik:
    target: medovník
    english: honey cake
    description: Thin honey layers with caramel cream and walnut crumbs.
    usualIngredients: [gluten, egg, milk, tree_nuts, alcohol]
  vetrnik:
    target: větrník
    english: caramel choux bun
    description: A large glazed choux bun with vanilla and caramel cream.
    usualIngredients: [gluten, egg, milk]
  venecek:
    target: věneček
    english: iced choux ring
    description: A choux ring filled with rum-scented custard cream.
    usualIngredients: [gluten, egg, milk, alcohol]
  kremrole:
    target: kremrole
    english: cream horn
    description: A puff pastry tube filled with soft meringue.
    usualIngredients: [gluten, egg, milk]
  laskonka:
    target: laskonka
    english: meringue sandwich
    description: Two coconut or nut meringues with buttercream between them.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  rakvicka:
    target: rakvička
    english: hollow biscuit with cream
    description: A crisp sweet shell under whipped cream; the name means little coffin.
    usualIngredients: [gluten, egg, milk]
  indianek:
    target: indiánek
    english: chocolate meringue dome
    description: Soft meringue on a sponge base, coated in chocolate.
    usualIngredients: [gluten, egg, soy, milk]
  likerova_spicka:
    target: likérová špička
    english: egg liqueur cone
    description: A cone of cocoa cream filled with egg liqueur and coated in chocolate.
    usualIngredients: [gluten, egg, soy, milk, alcohol]
  puncovy_rez:
    target: punčový řez
    english: punch slice
    description: Pink sponge soaked in rum syrup and iced.
    usualIngredients: [gluten, egg, milk, alcohol]
  cokoladovy_dort:
    target: čokoládový dort
    english: chocolate cake
    description: A layered chocolate sponge with cream filling.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts]
  kobliha:
    target: kobliha
    english: doughnut
    description: A sugared doughnut filled with jam or custard.
    usualIngredients: [gluten, egg, milk, alcohol]
  trdelnik:
    target: trdelník
    english: chimney cake
    description: Dough baked on a spit and rolled in sugar, cinnamon and nuts.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  vanocka:
    target: vánočka
    english: plaited sweet loaf
    description: A buttery Christmas loaf with raisins and almonds.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, alcohol]
  mazanec:
    target: mazanec
    english: Easter loaf
    description: A round sweet loaf with raisins and almonds.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, alcohol]
  cukrovi:
    target: cukroví
    english: Christmas biscuits
    description: An assortment of tiny biscuits, many with nuts or rum.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts, alcohol]
  lazenske_oplatky:
    target: lázeňské oplatky
    english: spa wafers
    description: Large thin round wafers with a sugar and hazelnut filling.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts]
  stramberske_usi:
    target: štramberské uši
    english: Štramberk ears
    description: Thin gingerbread rolled into cones.
    usualIngredients: [gluten, egg]
  horicke_trubicky:
    target: hořické trubičky
    english: Hořice wafer rolls
    description: Crisp rolled wafers, often filled with cream.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts]
  zmrzlinovy_pohar:
    target: zmrzlinový pohár
    english: ice cream sundae
    description: Ice cream with fruit, whipped cream and a wafer.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts]
  horke_maliny:
    target: horké maliny
    english: hot raspberries
    description: Warm raspberries over vanilla ice cream, with whipped cream.
    usualIngredients: [egg, milk]
Meat and fish:
  veprove:
    target: vepřové
    english: pork
    description: The commonest meat on Czech menus.
    usualIngredients: [meat, pork]
  hovezi:
    target: hovězí
    english: beef
    description: Usually braised or boiled.
    usualIngredients: [meat]
  teleci:
    target: telecí
    english: veal
    description: Pale meat from a calf.
    usualIngredients: [meat]
  jehneci:
    target: jehněčí
    english: lamb
    description: Usually roasted with garlic.
    usualIngredients: [meat]
  skopove:
    target: skopové
    english: mutton
    description: Strong meat from an older sheep.
    usualIngredients: [meat]
  kureci_prsa:
    target: kuřecí prsa
    english: chicken breast
    description: A boneless fillet, grilled or fried.
    usualIngredients: [meat]
  kureci_stehno:
    target: kuřecí stehno
    english: chicken leg
    description: A thigh and drumstick, usually roasted.
    usualIngredients: [meat]
  kridelka:
    target: křidélka
    english: chicken wings
    description: Marinated wings, roasted or fried.
    usualIngredients: [soy, mustard, meat]
  kruti:
    target: krůtí
    english: turkey
    description: Usually a breast steak or schnitzel.
    usualIngredients: [meat]
  kachni_stehno:
    target: kachní stehno
    english: duck leg
    description: A leg roasted or slowly cooked in fat.
    usualIngredients: [meat]
  husi_jatra:
    target: husí játra
    english: goose liver
    description: Rich liver, fried or potted in fat.
    usualIngredients: [meat, offal]
  kralik:
    target: králík
    english: rabbit
    description: Lean white meat, usually on the bone.
    usualIngredients: [meat]
  zverina:
    target: zvěřina
    english: game
    description: Venison, wild boar, hare or pheasant, often larded with bacon.
    usualIngredients: [meat, pork]
  jeleni:
    target: jelení
    english: red deer venison
    description: Dark lean meat, stewed or served as steak.
    usualIngredients: [meat]
  srnci:
    target: srnčí
    english: roe deer venison
    description: Tender dark meat, often in a cream sauce.
    usualIngredients: [meat]
  kanci:
    target: kančí
    english: wild boar
    description: Dark, strong meat from wild pig.
    usualIngredients: [meat, pork]
  bazant:
    target: bažant
    english: pheasant
    description: A game bird, usually roasted with bacon.
    usualIngredients: [meat, pork]
  zajic:
    target: zajíc
    english: hare
    description: Dark game meat, usually larded with bacon and braised.
    usualIngredients: [meat, pork]
  veprova_panenka:
    target: vepřová panenka
    english: pork tenderloin
    description: Lean fillet, served whole or in medallions.
    usualIngredients: [meat, pork]
  krkovice:
    target: krkovice
    english: pork neck
    description: A marbled cut, grilled or roasted.
    usualIngredients: [meat, pork]
  kotleta:
    target: kotleta
    english: pork chop
    description: A loin chop, with or without the bone.
    usualIngredients: [meat, pork]
  bucek:
    target: bůček
    english: pork belly
    description: A fatty cut, usually roasted.
    usualIngredients: [meat, pork]
  kyta:
    target: kýta
    english: leg
    description: A lean cut from the hind leg, most often of pork.
    usualIngredients: [meat, pork]
  plec:
    target: plec
    english: shoulder
    description: A cut for roasting or stewing, most often of pork.
    usualIngredients: [meat, pork]
  rostena:
    target: roštěná
    english: sirloin
    description: A slice of beef, braised or pan-fried.
    usualIngredients: [meat]
  klizka:
    target: kližka
    english: shin of beef
    description: A gelatinous cut used for goulash.
    usualIngredients: [meat]
  ohanka:
    target: oháňka
    english: oxtail
    description: Slowly braised tail of beef.
    usualIngredients: [meat]
  mlete_maso:
    target: mleté maso
    english: minced meat
    description: Usually a mixture of pork and beef.
    usualIngredients: [meat, pork]
  uzene:
    target: uzené
    english: smoked pork
    description: Cured, smoked and boiled pork.
    usualIngredients: [meat, pork]
  slanina:
    target: slanina
    english: bacon
    description: Smoked streaky pork.
    usualIngredients: [meat, pork]
  spek:
    target: špek
    english: bacon fat
    description: Smoked back fat, diced into many dishes.
    usualIngredients: [meat, pork]
  sadlo:
    target: sádlo
    english: lard
    description: Pork fat, used for frying and in pastry.
    usualIngredients: [meat, pork]
  jatra:
    target: játra
    english: liver
    description: Usually from pork or chicken.
    usualIngredients: [meat, pork, offal]
  ledvinky:
    target: ledvinky
    english: kidneys
    description: Pork kidneys, usually stewed with onion.
    usualIngredients: [meat, pork, offal]
  drstky:
    target: dršťky
    english: tripe
    description: Strips of beef stomach.
    usualIngredients: [meat, offal]
  mozecek:
    target: mozeček
    english: brains
    description: Pork or veal brains scrambled with egg; the cauliflower version is an imitation.
    usualIngredients: [egg, meat, pork, offal]
  brzlik:
    target: brzlík
    english: sweetbreads
    description: A delicate veal gland, usually pan-fried.
    usualIngredients: [meat, offal]
  kapr:
    target: kapr
    english: carp
    description: A rich, bony pond fish from South Bohemia.
    usualIngredients: [fish]
  pstruh:
    target: pstruh
    english: trout
    description: A freshwater fish, usually served whole.
    usualIngredients: [fish]
  candat:
    target: candát
    english: zander
    description: A firm white freshwater fish.
    usualIngredients: [fish]
  stika:
    target: štika
    english: pike
    description: A lean, bony freshwater fish.
    usualIngredients: [fish]
  sumec:
    target: sumec
    english: catfish
    description: A meaty freshwater fish with few bones.
    usualIngredients: [fish]
  uhor:
    target: úhoř
    english: eel
    description: An oily fish, often smoked.
    usualIngredients: [fish]
  losos:
    target: losos
    english: salmon
    description: Served as a fillet or smoked.
    usualIngredients: [fish]
  treska:
    target: treska
    english: cod
    description: A flaky white sea fish.
    usualIngredients: [fish]
  makrela:
    target: makrela
    english: mackerel
    description: An oily sea fish, smoked or grilled whole.
    usualIngredients: [fish]
  sled:
    target: sleď
    english: herring
    description: An oily sea fish, usually pickled.
    usualIngredients: [fish]
  morske_plody:
    target: mořské plody
    english: seafood
    description: Usually a mixture of prawns, mussels and squid.
    usualIngredients: [crustaceans, molluscs]
Bread and cheese:
  chleb:
    target: chléb
    english: bread
    description: A sourish wheat and rye loaf with caraway, also called chleba.
    usualIngredients: [gluten]
  rohlik:
    target: rohlík
    english: white roll
    description: The everyday long roll, sometimes made with lard.
    usualIngredients: [gluten, milk, meat, pork]
  houska:
    target: houska
    english: plaited roll
    description: A round white roll topped with poppy seed or salt.
    usualIngredients: [gluten, milk]
  dalamanek:
    target: dalamánek
    english: dark rye roll
    description: A chewy roll with caraway and salt.
    usualIngredients: [gluten]
  loupak:
    target: loupák
    english: sweet crescent roll
    description: A soft glazed roll with poppy seed.
    usualIngredients: [gluten, egg, milk]
  veka:
    target: veka
    english: white loaf
    description: A long soft loaf, sliced for open sandwiches.
    usualIngredients: [gluten, milk]
  preclik:
    target: preclík
    english: pretzel
    description: A salted twist, often charged for if taken from a pub table.
    usualIngredients: [gluten]
  pagac:
    target: pagáč
    english: savoury scone
    description: A flaky bun made with pork crackling.
    usualIngredients: [gluten, egg, milk, meat, pork]
  pecivo:
    target: pečivo
    english: bread and rolls
    description: A basket of bread, often charged by the piece.
    usualIngredients: [gluten, milk, sesame]
  olomoucke_tvaruzky:
    target: olomoucké tvarůžky
    english: Olomouc cheese
    description: Small, pungent ripened rounds of skimmed curd, also called syrečky.
    usualIngredients: [milk]
  pivni_syr:
    target: pivní sýr
    english: beer cheese
    description: A strong soft cheese to mash with butter, onion, mustard and beer.
    usualIngredients: [gluten, milk, mustard, alcohol]
  hermelin:
    target: hermelín
    english: Camembert-style cheese
    description: A small soft cheese with a white rind.
    usualIngredients: [milk]
  niva:
    target: niva
    english: blue cheese
    description: A salty, crumbly cow’s milk cheese.
    usualIngredients: [milk]
  eidam:
    target: eidam
    english: Edam-style cheese
    description: A mild firm cheese, the usual one for frying.
    usualIngredients: [milk]
  tvaroh:
    target: tvaroh
    english: curd cheese
    description: Fresh curd, used in sweet fillings or grated over dumplings.
    usualIngredients: [milk]
  brynza:
    target: brynza
    english: sheep’s cheese
    description: A soft salty Slovak cheese.
    usualIngredients: [milk]
  korbaciky:
    target: korbáčiky
    english: string cheese
    description: Plaited salty strands of cheese, often smoked.
    usualIngredients: [milk]
  balkansky_syr:
    target: balkánský sýr
    english: feta-style cheese
    description: Salty white cheese in brine.
    usualIngredients: [milk]
  zakysana_smetana:
    target: zakysaná smetana
    english: soured cream
    description: Thick sharp cream for soups and pancakes.
    usualIngredients: [milk]
  slehacka:
    target: šlehačka
    english: whipped cream
    description: Served on cakes, coffee and beef in cream sauce.
    usualIngredients: [milk]
  povidla:
    target: povidla
    english: plum jam
    description: A thick dark paste of cooked plums.
Soft and hot drinks:
  turecka_kava:
    target: turecká káva
    english: coffee with the grounds
    description: Ground coffee steeped in the glass, also called turek.
  videnska_kava:
    target: vídeňská káva
    english: Viennese coffee
    description: Black coffee under whipped cream.
    usualIngredients: [milk]
  alzirska_kava:
    target: alžírská káva
    english: coffee with egg liqueur
    description: Coffee with egg liqueur and whipped cream.
    usualIngredients: [egg, milk, alcohol]
  prekapavana_kava:
    target: překapávaná káva
    english: filter coffee
    description: A large black coffee.
  rozpustna_kava:
    target: rozpustná káva
    english: instant coffee
    description: Served in a mug, with milk on request.
  ledova_kava:
    target: ledová káva
    english: iced coffee
    description: Cold coffee, often with ice cream and whipped cream.
    usualIngredients: [egg, milk]
  espreso:
    target: espreso
    english: espresso
    description: A short coffee, though older cafés serve it long unless you ask.
  cerny_caj:
    target: černý čaj
    english: black tea
    description: Served with lemon rather than milk.
  ovocny_caj:
    target: ovocný čaj
    english: fruit tea
    description: A red infusion of rosehip and hibiscus.
  zazvorovy_caj:
    target: zázvorový čaj
    english: ginger tea
    description: Fresh ginger in hot water with honey and lemon.
  peceny_caj:
    target: pečený čaj
    english: baked fruit tea
    description: Spiced baked fruit stirred into hot water.
  kakao:
    target: kakao
    english: cocoa
    description: Hot milk with cocoa and sugar.
    usualIngredients: [milk]
  kofola:
    target: Kofola
    english: Czech cola
    description: A herbal cola with caffeine, often on draught.
  malinovka:
    target: malinovka
    english: raspberryade
    description: A bright red fizzy drink, often on draught.
  domaci_limonada:
    target: domácí limonáda
    english: home-made lemonade
    description: Soda water with fruit, herbs or syrup.
  most:
    target: mošt
    english: pressed juice
    description: Cloudy apple or grape juice.
  dzus:
    target: džus
    english: fruit juice
    description: Usually orange or apple, from a carton.
  mineralka:
    target: minerálka
    english: mineral water
    description: Bottled water, usually sparkling.
  sodovka:
    target: sodovka
    english: soda water
    description: Plain carbonated water.
  kohoutkova_voda:
    target: kohoutková voda
    english: tap water
    description: Served by the jug and often charged for.
Beer, wine and spirits:
  svetly_lezak:
    target: světlý ležák
    english: pale lager
    description: A full, bitter golden beer of about five per cent.
    usualIngredients: [gluten, alcohol]
  tmave_pivo:
    target: tmavé pivo
    english: dark beer
    description: A sweeter lager with a caramel taste.
    usualIngredients: [gluten, alcohol]
  polotmave_pivo:
    target: polotmavé pivo
    english: amber beer
    description: A malty lager between pale and dark.
    usualIngredients: [gluten, alcohol]
  rezane_pivo:
    target: řezané pivo
    english: half and half
    description: Pale and dark beer in one glass.
    usualIngredients: [gluten, alcohol]
  desitka:
    target: desítka
    english: ten-degree beer
    description: A light lager of about four per cent.
    usualIngredients: [gluten, alcohol]
  jedenactka:
    target: jedenáctka
    english: eleven-degree beer
    description: A lager of about four and a half per cent.
    usualIngredients: [gluten, alcohol]
  dvanactka:
    target: dvanáctka
    english: twelve-degree beer
    description: A full lager of about five per cent.
    usualIngredients: [gluten, alcohol]
  kvasnicove_pivo:
    target: kvasnicové pivo
    english: yeast beer
    description: Cloudy lager with fresh yeast added.
    usualIngredients: [gluten, alcohol]
  nefiltrovane_pivo:
    target: nefiltrované pivo
    english: unfiltered beer
    description: Hazy lager with a fuller taste.
    usualIngredients: [gluten, alcohol]
  psenicne_pivo:
    target: pšeničné pivo
    english: wheat beer
    description: A cloudy, fruity top-fermented beer.
    usualIngredients: [gluten, alcohol]
  tankove_pivo:
    target: tankové pivo
    english: tank beer
    description: Unpasteurised beer drawn from a tank in the pub.
    usualIngredients: [gluten, alcohol]
  nealkoholicke_pivo:
    target: nealkoholické pivo
    english: non-alcoholic beer
    description: Beer with up to half a per cent of alcohol.
    usualIngredients: [gluten, alcohol]
  hladinka:
    target: hladinka
    english: standard pour
    description: A mug of lager with a thick creamy head.
    usualIngredients: [gluten, alcohol]
  snyt:
    target: šnyt
    english: short pour
    description: A small beer with a lot of foam, in a large mug.
    usualIngredients: [gluten, alcohol]
  mliko:
    target: mlíko
    english: foam pour
    description: A mug of sweet beer foam, drunk in one go.
    usualIngredients: [gluten, alcohol]
  burcak:
    target: burčák
    english: part-fermented wine
    description: Cloudy, sweet fermenting grape must, sold from August to November.
    usualIngredients: [sulphites, alcohol]
  svarak:
    target: svařák
    english: mulled wine
    description: Hot wine with sugar and spices.
    usualIngredients: [sulphites, alcohol]
  vinny_strik:
    target: vinný střik
    english: wine spritzer
    description: White wine with soda water.
    usualIngredients: [sulphites, alcohol]
  sekt:
    target: sekt
    english: sparkling wine
    description: Usually medium dry unless marked brut.
    usualIngredients: [sulphites, alcohol]
  veltlinske_zelene:
    target: veltlínské zelené
    english: Grüner Veltliner
    description: A fresh, peppery white wine.
    usualIngredients: [sulphites, alcohol]
  ryzlink_rynsky:
    target: ryzlink rýnský
    english: Riesling
    description: An aromatic white wine with lively acidity.
    usualIngredients: [sulphites, alcohol]
  ryzlink_vlassky:
    target: ryzlink vlašský
    english: Welschriesling
    description: A crisp white wine typical of Mikulov.
    usualIngredients: [sulphites, alcohol]
  rulandske_sede:
    target: rulandské šedé
    english: Pinot Gris
    description: A full, rounded white wine.
    usualIngredients: [sulphites, alcohol]
  rulandske_modre:
    target: rulandské modré
    english: Pinot Noir
    description: A light, smooth red wine.
    usualIngredients: [sulphites, alcohol]
  palava:
    target: pálava
    english: Pálava
    description: A scented Moravian white wine, often sweetish.
    usualIngredients: [sulphites, alcohol]
  tramin:
    target: tramín
    english: Gewürztraminer
    description: A spicy, floral white wine.
    usualIngredients: [sulphites, alcohol]
  frankovka:
    target: frankovka
    english: Blaufränkisch
    description: A dry red wine with a sharp cherry taste.
    usualIngredients: [sulphites, alcohol]
  svatovavrinecke:
    target: svatovavřinecké
    english: St Laurent
    description: A dark, fruity red wine.
    usualIngredients: [sulphites, alcohol]
  slivovice:
    target: slivovice
    english: plum brandy
    description: A clear spirit of about fifty per cent.
    usualIngredients: [alcohol]
  hruskovice:
    target: hruškovice
    english: pear brandy
    description: A clear, strong fruit spirit.
    usualIngredients: [alcohol]
  merunkovice:
    target: meruňkovice
    english: apricot brandy
    description: A fragrant clear spirit from Moravia.
    usualIngredients: [alcohol]
  becherovka:
    target: Becherovka
    english: herbal liqueur
    description: A bittersweet spiced liqueur from Karlovy Vary.
    usualIngredients: [alcohol]
  fernet:
    target: fernet
    english: herbal bitters
    description: A dark, very bitter spirit.
    usualIngredients: [alcohol]
  tuzemak:
    target: tuzemák
    english: Czech rum-style spirit
    description: A sweetish spirit with rum flavouring.
    usualIngredients: [alcohol]
  medovina:
    target: medovina
    english: mead
    description: Honey wine, served hot at markets.
    usualIngredients: [sulphites, alcohol]
  griotka:
    target: griotka
    english: cherry liqueur
    description: A sweet red liqueur.
    usualIngredients: [alcohol]
  vajecny_liker:
    target: vaječný likér
    english: egg liqueur
    description: A thick sweet drink of yolks, milk and spirit.
    usualIngredients: [egg, milk, alcohol]
  grog:
    target: grog
    english: hot rum
    description: Rum-style spirit with hot water, sugar and lemon.
    usualIngredients: [alcohol]
Cooking terms:
  smazeny:
    target: smažený
    english: fried
    description: Nearly always means breaded and deep-fried.
    usualIngredients: [gluten, egg, milk]
  peceny:
    target: pečený
    english: roast
    description: Cooked in the oven.
  vareny:
    target: vařený
    english: boiled
    description: Cooked in water or stock.
  duseny:
    target: dušený
    english: stewed
    description: Braised slowly with a little liquid.
  grilovany:
    target: grilovaný
    english: grilled
    description: Cooked on a grill or griddle.
  restovany:
    target: restovaný
    english: sautéed
    description: Quickly fried in a pan.
  zapeceny:
    target: zapečený
    english: baked with a topping
    description: Browned in the oven, usually with cheese or egg.
    usualIngredients: [egg, milk]
  uzeny:
    target: uzený
    english: smoked
    description: Cured over wood smoke.
  nakladany:
    target: nakládaný
    english: pickled
    description: Kept in vinegar, brine or oil.
  plneny:
    target: plněný
    english: stuffed
    description: Served with a filling.
  syrovy:
    target: syrový
    english: raw
    description: Not cooked; with a long first vowel, sýrový, it means made with cheese.
  pikantni:
    target: pikantní
    english: spicy
    description: Seasoned with chilli or hot paprika.
  domaci:
    target: domácí
    english: home-made
    description: Made on the premises or in a home style.
  prirodni:
    target: přírodní
    english: pan-fried plain
    description: Fried without breadcrumbs, though often dusted with flour.
    usualIngredients: [gluten]
  v_trojobalu:
    target: v trojobalu
    english: breaded
    description: Coated in flour, egg and breadcrumbs.
    usualIngredients: [gluten, egg, milk]
  v_testicku:
    target: v těstíčku
    english: in batter
    description: Dipped in batter and fried.
    usualIngredients: [gluten, egg, milk]
  na_smetane:
    target: na smetaně
    english: in cream sauce
    description: In a thickened sauce of cream and root vegetables.
    usualIngredients: [gluten, milk, celery]
  na_masle:
    target: na másle
    english: in butter
    description: Fried or baked in butter.
    usualIngredients: [milk]
  na_sadle:
    target: na sádle
    english: in lard
    description: Cooked in pork fat.
    usualIngredients: [meat, pork]
  na_cesneku:
    target: na česneku
    english: with garlic
    description: Cooked with plenty of garlic.
  na_kmine:
    target: na kmíně
    english: with caraway
    description: Roasted or braised with caraway seed.
  na_vine:
    target: na víně
    english: in wine
    description: Cooked in a wine sauce.
    usualIngredients: [sulphites, alcohol]
  na_pive:
    target: na pivě
    english: in beer
    description: Cooked in a beer sauce.
    usualIngredients: [gluten, alcohol]
  na_rostu:
    target: na roštu
    english: from the grill
    description: Cooked on a rack over heat.
  jiska:
    target: jíška
    english: roux
    description: Flour cooked in butter or lard, which thickens most soups and sauces.
    usualIngredients: [gluten, milk, meat, pork]
Menu headings:
  poledni_menu:
    target: polední menu
    english: set lunch
    description: Cheaper weekday dishes, served until they run out.
  denni_nabidka:
    target: denní nabídka
    english: today’s specials
    description: Dishes offered on that day only.
  hotova_jidla:
    target: hotová jídla
    english: ready dishes
    description: Stews and roasts cooked in advance and served quickly.
  minutky:
    target: minutky
    english: dishes cooked to order
    description: Steaks and fried dishes, with sides usually ordered separately.
  predkrmy:
    target: předkrmy
    english: starters
    description: Small hot or cold first courses.
  prilohy:
    target: přílohy
    english: side dishes
    description: Usually ordered and charged separately.
  bezmasa_jidla:
    target: bezmasá jídla
    english: meatless dishes
    description: Dishes not built round meat, which may still have ham, lard or meat stock.
  moucniky:
    target: moučníky
    english: desserts
    description: Cakes, pancakes and other sweet dishes.
  neco_k_pivu:
    target: něco k pivu
    english: beer snacks
    description: Small cold dishes to eat with beer.
  pozdni_sber:
    target: pozdní sběr
    english: late harvest
    description: A grade of wine from riper grapes, often dry.
    usualIngredients: [sulphites, alcohol]
  rozlevane_vino:
    target: rozlévané víno
    english: wine by the glass
    description: House wine, priced by the decilitre.
    usualIngredients: [sulphites, alcohol]
