Dips and salads:
  tzatziki:
    target: τζατζίκι
    english: tzatziki
    description: Strained yoghurt with cucumber, garlic and vinegar.
    usualIngredients: [milk, sulphites]
  taramosalata:
    target: ταραμοσαλάτα
    english: fish roe dip
    description: Cured roe whipped with bread, oil and lemon, sometimes with almonds.
    usualIngredients: [gluten, fish]
  melitzanosalata:
    target: μελιτζανοσαλάτα
    english: aubergine dip
    description: Smoked aubergine with garlic and vinegar, often with walnuts, feta or mayonnaise.
    usualIngredients: [egg, milk, tree_nuts, sulphites]
  tyrokayteri:
    target: τυροκαυτερή
    english: spicy cheese dip
    description: Feta mashed with hot pepper.
    usualIngredients: [milk, sulphites]
  chtypiti:
    target: χτυπητή
    english: whipped feta
    description: Feta beaten with oil and roasted pepper.
    usualIngredients: [milk]
  skordalia:
    target: σκορδαλιά
    english: garlic dip
    description: Garlic pounded with potato or bread and vinegar, often with walnuts or almonds.
    usualIngredients: [gluten, tree_nuts, sulphites]
  fava:
    target: φάβα
    english: split-pea purée
    description: Yellow split peas puréed and topped with onion and oil.
  choumous:
    target: χούμους
    english: hummus
    description: Chickpeas puréed with tahini and lemon.
    usualIngredients: [sesame]
  choriatiki:
    target: χωριάτικη
    english: Greek salad
    description: Tomato, cucumber, onion, pepper, olives and a slab of feta.
    usualIngredients: [milk, sulphites]
  ntakos:
    target: ντάκος
    english: Cretan rusk salad
    description: Barley rusk topped with tomato and soft cheese.
    usualIngredients: [gluten, milk]
  aggourontomata:
    target: αγγουροντομάτα
    english: tomato and cucumber salad
    description: Sliced tomato and cucumber with oil.
  maroulosalata:
    target: μαρουλοσαλάτα
    english: lettuce salad
    description: Shredded lettuce with spring onion, dill and vinegar.
    usualIngredients: [sulphites]
  lachanosalata:
    target: λαχανοσαλάτα
    english: cabbage salad
    description: Shredded cabbage and carrot with oil and lemon.
  politiki:
    target: πολίτικη
    english: pickled cabbage salad
    description: Cabbage, carrot, pepper and celery in vinegar.
    usualIngredients: [celery, sulphites]
  pantzarosalata:
    target: παντζαροσαλάτα
    english: beetroot salad
    description: Beetroot with garlic and vinegar, often with yoghurt and walnuts.
    usualIngredients: [milk, tree_nuts, sulphites]
  patatosalata:
    target: πατατοσαλάτα
    english: potato salad
    description: Boiled potato with onion and oil, or with mayonnaise.
    usualIngredients: [egg, mustard]
  rosiki:
    target: ρώσικη
    english: Russian salad
    description: Diced vegetables and gherkins in mayonnaise.
    usualIngredients: [egg, mustard]
  roka_parmezana:
    target: ρόκα παρμεζάνα
    english: rocket and Parmesan salad
    description: Rocket with cheese shavings and balsamic vinegar.
    usualIngredients: [milk, sulphites]
  tonosalata:
    target: τονοσαλάτα
    english: tuna salad
    description: Tuna with lettuce and mayonnaise.
    usualIngredients: [egg, fish, mustard]
  mayromatika:
    target: μαυρομάτικα
    english: black-eyed beans
    description: Boiled beans served as a salad with onion and herbs.
  chorta:
    target: χόρτα
    english: boiled greens
    description: Leafy greens with oil and lemon, warm or cold.
  vlita:
    target: βλίτα
    english: amaranth greens
    description: Mild summer greens, boiled.
  radikia:
    target: ραδίκια
    english: wild chicory
    description: Bitter greens, boiled.
  stamnagkathi:
    target: σταμναγκάθι
    english: spiny chicory
    description: Slightly bitter Cretan greens, raw or boiled.
  almyra:
    target: αλμύρα
    english: saltwort
    description: Salty seaside greens, boiled.
  kritamo:
    target: κρίταμο
    english: rock samphire
    description: A seashore herb, usually pickled.
    usualIngredients: [sulphites]
  elies:
    target: ελιές
    english: olives
    description: Cured olives, usually with their stones.
  throumpes:
    target: θρούμπες
    english: wrinkled olives
    description: Soft, dry-cured black olives.
  kapari:
    target: κάπαρη
    english: capers
    description: Pickled buds or leaves.
    usualIngredients: [sulphites]
  toursi:
    target: τουρσί
    english: pickles
    description: Mixed vegetables in vinegar.
    usualIngredients: [celery, sulphites]
  piperies_florinis:
    target: πιπεριές Φλωρίνης
    english: Florina peppers
    description: Sweet red peppers roasted and dressed with vinegar.
    usualIngredients: [sulphites]
Starters:
  mezes:
    target: μεζές
    english: meze
    description: A small plate that comes with a drink; its contents vary.
  poikilia:
    target: ποικιλία
    english: mixed platter
    description: A sharing plate of meats, seafood or cheeses; ask which.
  saganaki:
    target: σαγανάκι
    english: fried cheese
    description: A floured slab of cheese fried in a small pan.
    usualIngredients: [gluten, milk]
  mpougiournti:
    target: μπουγιουρντί
    english: spicy baked feta
    description: Feta baked with tomato and chilli.
    usualIngredients: [milk]
  feta_me_meli:
    target: φέτα με μέλι
    english: feta with honey
    description: Feta fried in filo, with honey and sesame.
    usualIngredients: [gluten, milk, sesame]
  kolokythokeftedes:
    target: κολοκυθοκεφτέδες
    english: courgette fritters
    description: Fried balls of courgette, herbs and feta.
    usualIngredients: [gluten, egg, milk]
  ntomatokeftedes:
    target: ντοματοκεφτέδες
    english: tomato fritters
    description: Santorini fritters of tomato, onion and mint.
    usualIngredients: [gluten]
  revithokeftedes:
    target: ρεβιθοκεφτέδες
    english: chickpea fritters
    description: Fried balls of chickpea and herbs.
    usualIngredients: [gluten]
  pitaroudia:
    target: πιταρούδια
    english: Rhodian chickpea fritters
    description: Flat fritters with onion and mint.
    usualIngredients: [gluten]
  tyrokroketes:
    target: τυροκροκέτες
    english: cheese croquettes
    description: Breaded, deep-fried cheese balls.
    usualIngredients: [gluten, egg, milk]
  kolokythakia_tiganita:
    target: κολοκυθάκια τηγανητά
    english: fried courgettes
    description: Thin slices floured or battered and fried.
    usualIngredients: [gluten]
  melitzanes_tiganites:
    target: μελιτζάνες τηγανητές
    english: fried aubergines
    description: Slices floured or battered and fried.
    usualIngredients: [gluten]
  kolokythoanthoi:
    target: κολοκυθοανθοί
    english: courgette flowers
    description: Flowers stuffed with rice or cheese, often battered.
    usualIngredients: [gluten, egg, milk]
  ntolmadakia:
    target: ντολμαδάκια
    english: stuffed vine leaves
    description: Small rolls of rice and herbs, often served with yoghurt; some have mince or pine nuts.
    usualIngredients: [milk]
  gigantes:
    target: γίγαντες
    english: giant beans
    description: Large white beans baked in tomato sauce.
    usualIngredients: [celery]
  patates_tiganites:
    target: πατάτες τηγανητές
    english: chips
    description: Fried potatoes, often sharing a fryer with other food.
  patates_fournou:
    target: πατάτες φούρνου
    english: roast potatoes
    description: Wedges baked with lemon and oregano, often with mustard or meat juices.
    usualIngredients: [mustard]
  manitaria_pleyrotous:
    target: μανιτάρια πλευρώτους
    english: oyster mushrooms
    description: Grilled and dressed with vinegar.
    usualIngredients: [sulphites]
  strapatsada:
    target: στραπατσάδα
    english: eggs with tomato
    description: Eggs scrambled with tomato and feta.
    usualIngredients: [egg, milk]
  kagianas:
    target: καγιανάς
    english: Peloponnesian scrambled eggs
    description: Eggs with tomato, often with cured pork and feta.
    usualIngredients: [egg, milk, meat, pork]
  omeleta:
    target: ομελέτα
    english: omelette
    description: Usually filled with cheese, and often ham.
    usualIngredients: [egg, milk, meat, pork]
  froutalia:
    target: φρουτάλια
    english: Andros omelette
    description: A thick omelette with potato and sausage.
    usualIngredients: [egg, meat, pork]
  ayga_matia:
    target: αυγά μάτια
    english: fried eggs
    description: Eggs fried sunny side up.
    usualIngredients: [egg]
  chochlioi:
    target: χοχλιοί
    english: snails
    description: Cretan snails, usually floured and fried with vinegar and rosemary.
    usualIngredients: [gluten, molluscs, sulphites]
  apaki:
    target: απάκι
    english: Cretan smoked pork
    description: Lean pork cured in vinegar and smoked.
    usualIngredients: [sulphites, meat, pork]
  sygklino:
    target: σύγκλινο
    english: Mani smoked pork
    description: Smoked pork preserved in fat, often boiled in wine.
    usualIngredients: [sulphites, meat, pork, alcohol]
  louza:
    target: λούζα
    english: cured pork loin
    description: Thin slices of spiced Cycladic pork.
    usualIngredients: [sulphites, meat, pork, alcohol]
  pastourmas:
    target: παστουρμάς
    english: spiced cured beef
    description: Air-dried beef coated in fenugreek and garlic.
    usualIngredients: [meat]
  kavourmas:
    target: καβουρμάς
    english: potted meat
    description: Beef, buffalo or pork preserved in its fat.
    usualIngredients: [meat, pork]
  soutzouki:
    target: σουτζούκι
    english: spicy sausage
    description: A dry beef sausage with cumin and garlic.
    usualIngredients: [meat]
  noumpoulo:
    target: νούμπουλο
    english: Corfu cured pork
    description: Smoked pork loin marinated in wine.
    usualIngredients: [sulphites, meat, pork, alcohol]
Soups:
  fasolada:
    target: φασολάδα
    english: bean soup
    description: White beans with carrot, celery and tomato.
    usualIngredients: [celery]
  fakes:
    target: φακές
    english: lentil soup
    description: Brown lentils with bay, served with vinegar.
    usualIngredients: [sulphites]
  revithada:
    target: ρεβιθάδα
    english: chickpea stew
    description: Chickpeas baked slowly with onion and lemon.
  kotosoupa:
    target: κοτόσουπα
    english: chicken soup
    description: Chicken and rice, usually finished with egg and lemon.
    usualIngredients: [egg, celery, meat]
  psarosoupa:
    target: ψαρόσουπα
    english: fish soup
    description: Fish and vegetables, often finished with egg and lemon.
    usualIngredients: [egg, fish, celery]
  kakavia:
    target: κακαβιά
    english: fisherman’s soup
    description: Rock fish boiled with potato and oil, sometimes with shellfish.
    usualIngredients: [fish, celery]
  kreatosoupa:
    target: κρεατόσουπα
    english: meat soup
    description: Beef boiled with vegetables.
    usualIngredients: [celery, meat]
  chortosoupa:
    target: χορτόσουπα
    english: vegetable soup
    description: Mixed vegetables, sometimes made with meat stock.
    usualIngredients: [celery]
  mageiritsa:
    target: μαγειρίτσα
    english: Easter soup
    description: Lamb offal with lettuce, dill, egg and lemon.
    usualIngredients: [egg, meat, offal]
  patsas:
    target: πατσάς
    english: tripe soup
    description: Tripe and trotters, served with garlic vinegar.
    usualIngredients: [sulphites, meat, pork, offal]
  trachanas:
    target: τραχανάς
    english: trahana
    description: A thick soup of wheat dried with milk or yoghurt.
    usualIngredients: [gluten, milk]
  giouvarlakia:
    target: γιουβαρλάκια
    english: meatball soup
    description: Mince and rice balls in egg and lemon broth.
    usualIngredients: [gluten, egg, meat, pork]
  tachinosoupa:
    target: ταχινόσουπα
    english: tahini soup
    description: A Lenten soup of sesame paste, lemon and rice or small pasta.
    usualIngredients: [gluten, sesame]
  gida_vrasti:
    target: γίδα βραστή
    english: boiled goat
    description: Goat in its broth.
    usualIngredients: [celery, meat]
Cooked dishes:
  mousakas:
    target: μουσακάς
    english: moussaka
    description: Aubergine, potato and mince baked under béchamel.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork, alcohol]
  pastitsio:
    target: παστίτσιο
    english: baked pasta
    description: Pasta tubes and mince baked under béchamel.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork, alcohol]
  gemista:
    target: γεμιστά
    english: stuffed vegetables
    description: Tomatoes and peppers filled with rice, sometimes with mince or pine nuts, and topped with crumbs.
    usualIngredients: [gluten]
  papoutsakia:
    target: παπουτσάκια
    english: stuffed aubergines
    description: Aubergine halves with mince and béchamel.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork, alcohol]
  imam:
    target: ιμάμ
    english: aubergines with onion
    description: Aubergines baked in oil with onion and tomato, often topped with feta.
    usualIngredients: [milk]
  mpriam:
    target: μπριάμ
    english: roast vegetables
    description: Courgette, potato and aubergine baked with tomato and oil.
  tourlou:
    target: τουρλού
    english: vegetable stew
    description: Mixed summer vegetables in tomato and oil.
  fasolakia:
    target: φασολάκια
    english: green beans
    description: Stewed with tomato, potato and oil.
  mpamies:
    target: μπάμιες
    english: okra
    description: Stewed with tomato and a little vinegar.
    usualIngredients: [sulphites]
  arakas:
    target: αρακάς
    english: peas
    description: Stewed with carrot, potato and dill.
  agkinares_ala_polita:
    target: αγκινάρες αλά πολίτα
    english: artichoke stew
    description: Artichokes, carrot and potato in a thickened lemon sauce.
    usualIngredients: [gluten]
  spanakoryzo:
    target: σπανακόρυζο
    english: spinach rice
    description: Soft rice with spinach, dill and lemon.
  prasoryzo:
    target: πρασόρυζο
    english: leek rice
    description: Soft rice with leeks and celery.
    usualIngredients: [celery]
  lachanontolmades:
    target: λαχανοντολμάδες
    english: stuffed cabbage
    description: Cabbage rolls of mince and rice in egg and lemon sauce.
    usualIngredients: [gluten, egg, meat, pork]
  ntolmades:
    target: ντολμάδες
    english: stuffed leaves
    description: Vine leaves with mince and rice in egg and lemon sauce.
    usualIngredients: [gluten, egg, meat, pork]
  stifado:
    target: στιφάδο
    english: onion stew
    description: Beef or rabbit stewed with small onions, wine and spices.
    usualIngredients: [sulphites, meat, alcohol]
  moschari_kokkinisto:
    target: μοσχάρι κοκκινιστό
    english: beef in tomato sauce
    description: Beef braised with tomato and wine.
    usualIngredients: [sulphites, meat, alcohol]
  moschari_lemonato:
    target: μοσχάρι λεμονάτο
    english: beef in lemon sauce
    description: Beef braised with lemon and wine, often with mustard.
    usualIngredients: [gluten, mustard, sulphites, meat, alcohol]
  giouvetsi:
    target: γιουβέτσι
    english: meat with orzo
    description: Beef or lamb baked with small pasta and topped with cheese.
    usualIngredients: [gluten, milk, sulphites, meat, alcohol]
  kleftiko:
    target: κλέφτικο
    english: lamb parcel
    description: Lamb baked slowly in paper with vegetables and cheese.
    usualIngredients: [milk, mustard, sulphites, meat, alcohol]
  arnaki_fournou:
    target: αρνάκι φούρνου
    english: roast lamb
    description: Roasted with potatoes, garlic and lemon, often with mustard.
    usualIngredients: [mustard, meat]
  katsikaki_ladorigani:
    target: κατσικάκι λαδορίγανη
    english: kid with oregano
    description: Young goat cooked with oil, lemon and oregano.
    usualIngredients: [meat]
  frikase:
    target: φρικασέ
    english: fricassée
    description: Lamb or pork with lettuce in egg and lemon sauce.
    usualIngredients: [gluten, egg, meat, pork]
  choirino_me_selino:
    target: χοιρινό με σέλινο
    english: pork with celery
    description: A stew finished with egg and lemon.
    usualIngredients: [gluten, egg, celery, meat, pork]
  kokoras_krasatos:
    target: κόκορας κρασάτος
    english: cockerel in wine
    description: Braised in red wine and served with pasta and cheese.
    usualIngredients: [gluten, egg, milk, sulphites, meat, alcohol]
  kotopoulo_fournou:
    target: κοτόπουλο φούρνου
    english: roast chicken
    description: Roasted with potatoes and lemon, often with mustard.
    usualIngredients: [mustard, meat]
  soutzoukakia:
    target: σουτζουκάκια
    english: cumin meatballs
    description: Oblong meatballs, in tomato sauce or grilled.
    usualIngredients: [gluten, egg, sulphites, meat, pork, alcohol]
  keftedes:
    target: κεφτέδες
    english: meatballs
    description: Fried balls of mince, bread and mint, sometimes with ouzo.
    usualIngredients: [gluten, egg, meat, pork]
  spetsofai:
    target: σπετσοφάι
    english: sausage and peppers
    description: A Pelion stew with tomato and wine.
    usualIngredients: [sulphites, meat, pork, alcohol]
  tigania:
    target: τηγανιά
    english: pan-fried pork
    description: Pieces of pork or chicken finished with wine and mustard.
    usualIngredients: [mustard, sulphites, meat, pork, alcohol]
  mpekri_meze:
    target: μπεκρή μεζέ
    english: pork in wine
    description: Spicy pork and peppers in wine sauce, often with cheese.
    usualIngredients: [milk, sulphites, meat, pork, alcohol]
  exochiko:
    target: εξοχικό
    english: stuffed meat parcel
    description: Lamb or pork with cheese and vegetables in filo.
    usualIngredients: [gluten, milk, meat, pork]
  chounkiar_mpegienti:
    target: χουνκιάρ μπεγιεντί
    english: meat on aubergine purée
    description: Stewed beef or lamb on creamy smoked aubergine.
    usualIngredients: [gluten, milk, meat]
  makaronia_me_kima:
    target: μακαρόνια με κιμά
    english: pasta with mince
    description: Spaghetti with meat sauce and grated cheese.
    usualIngredients: [gluten, milk, sulphites, meat, pork, alcohol]
  chylopites:
    target: χυλοπίτες
    english: egg noodles
    description: Small squares or ribbons of pasta made with egg and milk.
    usualIngredients: [gluten, egg, milk]
  kritharoto:
    target: κριθαρότο
    english: orzo risotto
    description: Creamy small pasta, often with seafood or mushrooms.
    usualIngredients: [gluten, crustaceans, molluscs, milk, celery, sulphites, alcohol]
  pilafi:
    target: πιλάφι
    english: pilaf
    description: Rice cooked with butter and stock.
    usualIngredients: [milk, celery, meat]
  poures:
    target: πουρές
    english: mashed potato
    description: Potato mashed with milk and butter.
    usualIngredients: [milk]
  pastitsada:
    target: παστιτσάδα
    english: Corfu spiced stew
    description: Cockerel or beef in spiced wine sauce with pasta and cheese.
    usualIngredients: [gluten, milk, sulphites, meat, alcohol]
  sofrito:
    target: σοφρίτο
    english: Corfu garlic veal
    description: Floured veal in garlic, parsley, wine and vinegar.
    usualIngredients: [gluten, sulphites, meat, alcohol]
  gamopilafo:
    target: γαμοπίλαφο
    english: Cretan wedding rice
    description: Rice cooked in goat broth with butter.
    usualIngredients: [milk, meat]
  tsigariasto:
    target: τσιγαριαστό
    english: Cretan braised goat
    description: Goat or lamb cooked slowly in oil and wine.
    usualIngredients: [sulphites, meat, alcohol]
  chaniotiko_mpoureki:
    target: χανιώτικο μπουρέκι
    english: Chania courgette bake
    description: Layers of courgette, potato and soft cheese, often in pastry with sesame.
    usualIngredients: [gluten, milk, sesame]
  skioufichta:
    target: σκιουφιχτά
    english: Cretan pasta
    description: Hand-rolled pasta with grated cheese.
    usualIngredients: [gluten, milk]
  makarounes:
    target: μακαρούνες
    english: Karpathos pasta
    description: Handmade pasta with fried onion and cheese.
    usualIngredients: [gluten, milk]
Grills and meat:
  souvlaki:
    target: σουβλάκι
    english: souvlaki
    description: Grilled pork or chicken on a skewer, with bread; in Athens also a wrap with tzatziki.
    usualIngredients: [gluten, milk, meat, pork]
  kalamaki:
    target: καλαμάκι
    english: skewer
    description: The Athenian name for one skewer of pork or chicken, with bread.
    usualIngredients: [gluten, meat, pork]
  gyros:
    target: γύρος
    english: gyros
    description: Pork or chicken shaved from a spit, usually with pitta and tzatziki.
    usualIngredients: [gluten, milk, mustard, meat, pork]
  pita_gyro:
    target: πίτα γύρο
    english: gyros wrap
    description: Pitta round gyros, tomato, onion, chips and tzatziki.
    usualIngredients: [gluten, milk, mustard, meat, pork]
  skepasti:
    target: σκεπαστή
    english: gyros sandwich
    description: Gyros, cheese and sauce between two pittas.
    usualIngredients: [gluten, egg, milk, mustard, meat, pork]
  kempap:
    target: κεμπάπ
    english: kebab
    description: Grilled spiced lamb and beef mince, served on pitta.
    usualIngredients: [gluten, meat]
  giaourtlou:
    target: γιαουρτλού
    english: kebab with yoghurt
    description: Kebabs on pitta with tomato sauce and yoghurt.
    usualIngredients: [gluten, milk, meat]
  mpifteki:
    target: μπιφτέκι
    english: meat patty
    description: Grilled mince mixed with bread, egg and herbs.
    usualIngredients: [gluten, egg, meat, pork]
  mpifteki_gemisto:
    target: μπιφτέκι γεμιστό
    english: stuffed patty
    description: A grilled patty filled with cheese.
    usualIngredients: [gluten, egg, milk, meat, pork]
  paidakia:
    target: παϊδάκια
    english: lamb chops
    description: Thin grilled chops, often sold by the kilo.
    usualIngredients: [meat]
  mprizola_choirini:
    target: μπριζόλα χοιρινή
    english: pork chop
    description: A large grilled chop.
    usualIngredients: [meat, pork]
  mprizola_moscharisia:
    target: μπριζόλα μοσχαρίσια
    english: beef steak
    description: A steak on the bone, usually well done.
    usualIngredients: [meat]
  panseta:
    target: πανσέτα
    english: pork belly
    description: Grilled slices of belly.
    usualIngredients: [meat, pork]
  psaronefri:
    target: ψαρονέφρι
    english: pork tenderloin
    description: Pork fillet, although the name sounds like fish.
    usualIngredients: [meat, pork]
  kontosouvli:
    target: κοντοσούβλι
    english: spit-roast pork
    description: Large marinated chunks from the spit.
    usualIngredients: [mustard, meat, pork]
  kokoretsi:
    target: κοκορέτσι
    english: spit-roast offal
    description: Lamb offal wrapped in intestines.
    usualIngredients: [meat, offal]
  gardoumpa:
    target: γαρδούμπα
    english: offal rolls
    description: Lamb offal tied with intestines, often in egg and lemon sauce.
    usualIngredients: [egg, meat, offal]
  splinantero:
    target: σπληνάντερο
    english: spleen sausage
    description: Intestine stuffed with spleen and other offal.
    usualIngredients: [meat, offal]
  sykoti:
    target: συκώτι
    english: liver
    description: Grilled, or floured and fried.
    usualIngredients: [gluten, meat, offal]
  glykadia:
    target: γλυκάδια
    english: sweetbreads
    description: Lamb or veal glands, floured and fried.
    usualIngredients: [gluten, meat, offal]
  ameletita:
    target: αμελέτητα
    english: testicles
    description: Lamb’s testicles, grilled or fried.
    usualIngredients: [meat, offal]
  loukaniko:
    target: λουκάνικο
    english: sausage
    description: Coarse pork sausage with leek or orange, often made with wine.
    usualIngredients: [sulphites, meat, pork, alcohol]
  seftalia:
    target: σεφταλιά
    english: Cypriot sausage
    description: Minced pork wrapped in caul fat.
    usualIngredients: [gluten, meat, pork, offal]
  gourounopoulo:
    target: γουρουνόπουλο
    english: roast pig
    description: Young pig roasted with its crackling.
    usualIngredients: [meat, pork]
  kotsi:
    target: κότσι
    english: shank
    description: Slow-roast pork or lamb shank, often with beer and mustard.
    usualIngredients: [gluten, mustard, meat, pork, alcohol]
  antikristo:
    target: αντικριστό
    english: Cretan fire-roast lamb
    description: Salted lamb roasted beside an open fire.
    usualIngredients: [meat]
  snitsel:
    target: σνίτσελ
    english: schnitzel
    description: Breaded, fried pork or chicken.
    usualIngredients: [gluten, egg, meat, pork]
  fileto:
    target: φιλέτο
    english: fillet
    description: A boneless cut of meat or fish; the next word says which.
  mpouti:
    target: μπούτι
    english: leg
    description: The leg or thigh of lamb, pork or chicken.
    usualIngredients: [meat]
  stithos:
    target: στήθος
    english: breast
    description: Usually grilled chicken breast.
    usualIngredients: [meat]
  fterouges:
    target: φτερούγες
    english: wings
    description: Grilled or fried chicken wings.
    usualIngredients: [meat]
  spala:
    target: σπάλα
    english: shoulder
    description: Shoulder of lamb, pork or beef.
    usualIngredients: [meat]
  kimas:
    target: κιμάς
    english: mince
    description: Minced beef, often mixed with pork.
    usualIngredients: [meat, pork]
  arni:
    target: αρνί
    english: lamb
    description: Grilled, roasted or stewed.
    usualIngredients: [meat]
  provatina:
    target: προβατίνα
    english: mutton
    description: Ewe, usually grilled as chops.
    usualIngredients: [meat]
  katsiki:
    target: κατσίκι
    english: goat
    description: Usually roasted or stewed.
    usualIngredients: [meat]
  moschari:
    target: μοσχάρι
    english: beef
    description: Young beef, often translated as veal.
    usualIngredients: [meat]
  choirino:
    target: χοιρινό
    english: pork
    description: The usual meat of souvlaki and gyros.
    usualIngredients: [meat, pork]
  kotopoulo:
    target: κοτόπουλο
    english: chicken
    description: Grilled, roasted or stewed.
    usualIngredients: [meat]
  galopoula:
    target: γαλοπούλα
    english: turkey
    description: Usually cold slices in a sandwich.
    usualIngredients: [meat]
  kouneli:
    target: κουνέλι
    english: rabbit
    description: Usually stewed in wine.
    usualIngredients: [sulphites, meat, alcohol]
  lagos:
    target: λαγός
    english: hare
    description: Usually stewed with onions and wine.
    usualIngredients: [sulphites, meat, alcohol]
  agriogourouno:
    target: αγριογούρουνο
    english: wild boar
    description: Usually stewed in wine.
    usualIngredients: [sulphites, meat, pork, alcohol]
  zampon:
    target: ζαμπόν
    english: ham
    description: Cooked, sliced pork.
    usualIngredients: [meat, pork]
  allantika:
    target: αλλαντικά
    english: cold meats
    description: Sliced ham, salami and similar meats.
    usualIngredients: [meat, pork]
Fish and seafood:
  tsipoura:
    target: τσιπούρα
    english: gilt-head bream
    description: Usually grilled whole.
    usualIngredients: [fish]
  lavraki:
    target: λαβράκι
    english: sea bass
    description: Usually grilled whole.
    usualIngredients: [fish]
  fagkri:
    target: φαγκρί
    english: red porgy
    description: A prized bream, grilled and priced by weight.
    usualIngredients: [fish]
  lythrini:
    target: λυθρίνι
    english: pandora
    description: A small pink bream, grilled or fried.
    usualIngredients: [fish]
  sargos:
    target: σαργός
    english: white bream
    description: Usually grilled whole.
    usualIngredients: [fish]
  synagrida:
    target: συναγρίδα
    english: dentex
    description: A large, firm fish, priced by weight.
    usualIngredients: [fish]
  sfyrida:
    target: σφυρίδα
    english: white grouper
    description: Grilled in steaks or made into soup.
    usualIngredients: [fish]
  rofos:
    target: ροφός
    english: dusky grouper
    description: A large fish, baked or made into soup.
    usualIngredients: [fish]
  mparmpounia:
    target: μπαρμπούνια
    english: red mullet
    description: Floured and fried whole.
    usualIngredients: [gluten, fish]
  koutsomoures:
    target: κουτσομούρες
    english: small red mullet
    description: Floured and fried whole.
    usualIngredients: [gluten, fish]
  sardeles:
    target: σαρδέλες
    english: sardines
    description: Usually grilled.
    usualIngredients: [fish]
  gayros:
    target: γαύρος
    english: fresh anchovies
    description: Floured and fried.
    usualIngredients: [gluten, fish]
  gayros_marinatos:
    target: γαύρος μαρινάτος
    english: marinated anchovies
    description: Raw fillets cured in vinegar.
    usualIngredients: [fish, sulphites]
  marida:
    target: μαρίδα
    english: picarel
    description: Small fish floured, fried and eaten whole.
    usualIngredients: [gluten, fish]
  atherina:
    target: αθερίνα
    english: whitebait
    description: Tiny sand smelt, floured and fried.
    usualIngredients: [gluten, fish]
  gopa:
    target: γόπα
    english: bogue
    description: A small bream, grilled or floured and fried.
    usualIngredients: [gluten, fish]
  kolios:
    target: κολιός
    english: chub mackerel
    description: An oily fish, grilled or baked.
    usualIngredients: [fish]
  skoumpri:
    target: σκουμπρί
    english: mackerel
    description: Often served smoked.
    usualIngredients: [fish]
  xifias:
    target: ξιφίας
    english: swordfish
    description: A grilled steak or skewer.
    usualIngredients: [fish]
  tonos:
    target: τόνος
    english: tuna
    description: A grilled steak, or tinned in salads.
    usualIngredients: [fish]
  solomos:
    target: σολομός
    english: salmon
    description: Grilled or smoked.
    usualIngredients: [fish]
  pestrofa:
    target: πέστροφα
    english: trout
    description: Grilled or smoked.
    usualIngredients: [fish]
  glossa:
    target: γλώσσα
    english: sole
    description: A flat fish, often floured and fried; on a meat menu the word means tongue.
    usualIngredients: [gluten, fish]
  galeos:
    target: γαλέος
    english: smooth-hound
    description: Slices of small shark, battered and served with garlic dip.
    usualIngredients: [gluten, fish, tree_nuts, sulphites]
  mpakaliaros_skordalia:
    target: μπακαλιάρος σκορδαλιά
    english: cod with garlic dip
    description: Salt cod fried in beer batter; the dip often has nuts.
    usualIngredients: [gluten, fish, tree_nuts, sulphites, alcohol]
  peskandritsa:
    target: πεσκανδρίτσα
    english: monkfish
    description: Firm tail meat, fried or in soup.
    usualIngredients: [gluten, fish]
  skorpina:
    target: σκορπίνα
    english: scorpion fish
    description: A rock fish, grilled or in soup.
    usualIngredients: [fish]
  salachi:
    target: σαλάχι
    english: skate
    description: Boiled for salad or fried.
    usualIngredients: [gluten, fish]
  cheli:
    target: χέλι
    english: eel
    description: Usually smoked.
    usualIngredients: [fish]
  regka:
    target: ρέγκα
    english: smoked herring
    description: Served with oil and lemon.
    usualIngredients: [fish]
  lakerda:
    target: λακέρδα
    english: cured bonito
    description: Salted raw slices in oil.
    usualIngredients: [fish]
  aygotaracho:
    target: αυγοτάραχο
    english: bottarga
    description: Thin slices of dried grey mullet roe.
    usualIngredients: [fish]
  mpourdeto:
    target: μπουρδέτο
    english: Corfu fish stew
    description: Fish in a hot red pepper sauce.
    usualIngredients: [fish]
  mpianko:
    target: μπιάνκο
    english: Corfu white fish stew
    description: Fish with potato, garlic, lemon and wine.
    usualIngredients: [fish, sulphites, alcohol]
  savoro:
    target: σαβόρο
    english: soused fish
    description: Fried fish in vinegar, rosemary and raisins.
    usualIngredients: [gluten, fish, sulphites]
  chtapodi_scharas:
    target: χταπόδι σχάρας
    english: grilled octopus
    description: Charred tentacles with oil and vinegar.
    usualIngredients: [molluscs, sulphites]
  chtapodi_xidato:
    target: χταπόδι ξιδάτο
    english: octopus in vinegar
    description: Boiled, sliced and served cold.
    usualIngredients: [molluscs, sulphites]
  kalamarakia:
    target: καλαμαράκια
    english: fried squid
    description: Floured rings or small whole squid.
    usualIngredients: [gluten, molluscs]
  kalamari_gemisto:
    target: καλαμάρι γεμιστό
    english: stuffed squid
    description: Squid filled with cheese or rice.
    usualIngredients: [molluscs, milk, sulphites, alcohol]
  thrapsalo:
    target: θράψαλο
    english: flying squid
    description: A coarser squid, grilled or fried.
    usualIngredients: [gluten, molluscs]
  soupies:
    target: σουπιές
    english: cuttlefish
    description: Usually stewed with spinach or wine.
    usualIngredients: [molluscs, sulphites, alcohol]
  garides:
    target: γαρίδες
    english: prawns
    description: Usually grilled in their shells.
    usualIngredients: [crustaceans]
  garides_saganaki:
    target: γαρίδες σαγανάκι
    english: prawns with feta
    description: Prawns in tomato sauce with feta and ouzo.
    usualIngredients: [crustaceans, milk, alcohol]
  symiako_garidaki:
    target: συμιακό γαριδάκι
    english: Symi shrimps
    description: Tiny shrimps fried and eaten whole.
    usualIngredients: [crustaceans]
  garidomakaronada:
    target: γαριδομακαρονάδα
    english: prawn spaghetti
    description: Pasta with prawns in tomato and ouzo or wine.
    usualIngredients: [gluten, crustaceans, sulphites, alcohol]
  astakomakaronada:
    target: αστακομακαρονάδα
    english: lobster spaghetti
    description: Pasta with lobster, priced by weight.
    usualIngredients: [gluten, crustaceans, sulphites, alcohol]
  astakos:
    target: αστακός
    english: lobster
    description: Usually spiny lobster, priced by weight.
    usualIngredients: [crustaceans]
  karavides:
    target: καραβίδες
    english: langoustines
    description: Grilled or boiled.
    usualIngredients: [crustaceans]
  kavouri:
    target: καβούρι
    english: crab
    description: Boiled, grilled or in salad.
    usualIngredients: [crustaceans]
  mydia_achnista:
    target: μύδια αχνιστά
    english: steamed mussels
    description: Steamed with wine and garlic.
    usualIngredients: [molluscs, sulphites, alcohol]
  mydia_saganaki:
    target: μύδια σαγανάκι
    english: mussels with feta
    description: Mussels with feta and tomato or mustard.
    usualIngredients: [molluscs, milk, mustard, sulphites, alcohol]
  mydopilafo:
    target: μυδοπίλαφο
    english: mussel pilaf
    description: Rice cooked with mussels and wine.
    usualIngredients: [molluscs, sulphites, alcohol]
  kydonia:
    target: κυδώνια
    english: clams
    description: Often served raw; the same word means quinces.
    usualIngredients: [molluscs]
  gyalisteres:
    target: γυαλιστερές
    english: smooth clams
    description: Usually served raw with lemon.
    usualIngredients: [molluscs]
  streidia:
    target: στρείδια
    english: oysters
    description: Served raw.
    usualIngredients: [molluscs]
  chtenia:
    target: χτένια
    english: scallops
    description: Grilled or raw.
    usualIngredients: [molluscs]
  achinosalata:
    target: αχινοσαλάτα
    english: sea urchin roe
    description: Raw roe with oil and lemon.
  thalassina:
    target: θαλασσινά
    english: seafood
    description: A mix such as prawns, mussels and squid.
    usualIngredients: [crustaceans, molluscs]
Cheese:
  feta:
    target: φέτα
    english: feta
    description: Salty white sheep’s and goat’s cheese.
    usualIngredients: [milk]
  graviera:
    target: γραβιέρα
    english: graviera
    description: A firm, nutty-tasting cheese.
    usualIngredients: [milk]
  kaseri:
    target: κασέρι
    english: kasseri
    description: A mild, springy yellow cheese.
    usualIngredients: [milk]
  kefalotyri:
    target: κεφαλοτύρι
    english: kefalotyri
    description: A hard, salty grating cheese.
    usualIngredients: [milk]
  kefalograviera:
    target: κεφαλογραβιέρα
    english: kefalograviera
    description: A hard cheese, often fried.
    usualIngredients: [milk]
  myzithra:
    target: μυζήθρα
    english: myzithra
    description: Whey cheese, soft or dried for grating.
    usualIngredients: [milk]
  xinomyzithra:
    target: ξινομυζήθρα
    english: sour myzithra
    description: A tangy, soft Cretan cheese.
    usualIngredients: [milk]
  anthotyro:
    target: ανθότυρο
    english: anthotyro
    description: A mild, ricotta-like cheese.
    usualIngredients: [milk]
  manouri:
    target: μανούρι
    english: manouri
    description: A rich, creamy whey cheese.
    usualIngredients: [milk]
  metsovone:
    target: μετσοβόνε
    english: metsovone
    description: A smoked cheese from Metsovo.
    usualIngredients: [milk]
  chaloumi:
    target: χαλούμι
    english: halloumi
    description: A Cypriot cheese, grilled.
    usualIngredients: [milk]
  talagani:
    target: ταλαγάνι
    english: talagani
    description: A sheep’s cheese, grilled.
    usualIngredients: [milk]
  mastelo:
    target: μαστέλο
    english: mastelo
    description: A Chios grilling cheese; on Sifnos the word means lamb baked in wine.
    usualIngredients: [milk]
  kopanisti:
    target: κοπανιστή
    english: kopanisti
    description: A soft, peppery Cycladic cheese.
    usualIngredients: [milk]
  ladotyri:
    target: λαδοτύρι
    english: ladotyri
    description: A hard Lesbos cheese kept in oil.
    usualIngredients: [milk]
  katiki:
    target: κατίκι
    english: katiki
    description: A light, spreadable white cheese.
    usualIngredients: [milk]
  staka:
    target: στάκα
    english: staka
    description: Cretan cream cooked with flour.
    usualIngredients: [gluten, milk]
Pies and bread:
  tyropita:
    target: τυρόπιτα
    english: cheese pie
    description: Feta and egg in filo or puff pastry, often with sesame.
    usualIngredients: [gluten, egg, milk, sesame]
  spanakopita:
    target: σπανακόπιτα
    english: spinach pie
    description: Spinach and herbs in filo, usually with feta.
    usualIngredients: [gluten, egg, milk]
  chortopita:
    target: χορτόπιτα
    english: wild greens pie
    description: Greens and herbs in filo, sometimes with cheese.
    usualIngredients: [gluten]
  prasopita:
    target: πρασόπιτα
    english: leek pie
    description: Leeks and cheese in filo.
    usualIngredients: [gluten, egg, milk]
  kolokythopita:
    target: κολοκυθόπιτα
    english: courgette pie
    description: Courgette and cheese in filo, or a sweet pumpkin version.
    usualIngredients: [gluten, egg, milk]
  kotopita:
    target: κοτόπιτα
    english: chicken pie
    description: Chicken in a creamy filling.
    usualIngredients: [gluten, egg, milk, meat]
  kreatopita:
    target: κρεατόπιτα
    english: meat pie
    description: Chopped meat, often with rice, cheese and wine.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork, alcohol]
  zamponotyropita:
    target: ζαμπονοτυρόπιτα
    english: ham and cheese pie
    description: Puff pastry with ham and cheese.
    usualIngredients: [gluten, egg, milk, meat, pork]
  loukanikopita:
    target: λουκανικόπιτα
    english: sausage roll
    description: A frankfurter in puff pastry.
    usualIngredients: [gluten, egg, milk, meat, pork]
  kourou:
    target: κουρού
    english: shortcrust cheese pie
    description: A crumbly half-moon filled with feta.
    usualIngredients: [gluten, egg, milk, sesame]
  mpougatsa:
    target: μπουγάτσα
    english: filo breakfast pie
    description: Filled with semolina custard, cheese or mince.
    usualIngredients: [gluten, egg, milk]
  kalitsounia:
    target: καλιτσούνια
    english: Cretan pasties
    description: Small pastries of cheese or greens, sweet or savoury.
    usualIngredients: [gluten, egg, milk, sesame]
  sfakiani_pita:
    target: σφακιανή πίτα
    english: Sfakia pie
    description: A thin cheese-filled flatbread with honey.
    usualIngredients: [gluten, milk, alcohol]
  marathopita:
    target: μαραθόπιτα
    english: fennel pie
    description: A thin Cretan pan pie of greens, with raki in the dough.
    usualIngredients: [gluten, alcohol]
  ladenia:
    target: λαδένια
    english: Kimolos flatbread
    description: Oily bread topped with tomato and onion.
    usualIngredients: [gluten]
  peinirli:
    target: πεϊνιρλί
    english: bread boat
    description: Baked with cheese and butter, and often ham or egg.
    usualIngredients: [gluten, egg, milk, meat, pork]
  koulouri:
    target: κουλούρι
    english: sesame ring
    description: A thin ring of bread coated in sesame.
    usualIngredients: [gluten, sesame]
  psomi:
    target: ψωμί
    english: bread
    description: Usually brought to the table and charged for, and often topped with sesame.
    usualIngredients: [gluten, sesame]
  pita:
    target: πίτα
    english: pitta or pie
    description: A soft flatbread at a grill, or a filled pie at a bakery.
    usualIngredients: [gluten]
  paximadi:
    target: παξιμάδι
    english: rusk
    description: Twice-baked barley or wheat bread.
    usualIngredients: [gluten]
  lagana:
    target: λαγάνα
    english: Lenten flatbread
    description: A broad loaf covered in sesame.
    usualIngredients: [gluten, sesame]
  eliopsomo:
    target: ελιόψωμο
    english: olive bread
    description: Bread with olives baked in.
    usualIngredients: [gluten]
  stafidopsomo:
    target: σταφιδόψωμο
    english: raisin bread
    description: A sweet roll with raisins.
    usualIngredients: [gluten, sulphites]
  tost:
    target: τοστ
    english: toastie
    description: A toasted ham and cheese sandwich.
    usualIngredients: [gluten, milk, meat, pork]
Sweets:
  mpaklavas:
    target: μπακλαβάς
    english: baklava
    description: Buttered filo and nuts in syrup.
    usualIngredients: [gluten, milk, tree_nuts]
  kantaifi:
    target: κανταΐφι
    english: kataifi
    description: Shredded pastry rolled round nuts, in syrup.
    usualIngredients: [gluten, milk, tree_nuts]
  galaktompoureko:
    target: γαλακτομπούρεκο
    english: custard syrup pie
    description: Semolina custard in filo.
    usualIngredients: [gluten, egg, milk]
  galatopita:
    target: γαλατόπιτα
    english: milk pie
    description: Baked semolina custard.
    usualIngredients: [gluten, egg, milk]
  portokalopita:
    target: πορτοκαλόπιτα
    english: orange syrup cake
    description: Made from torn filo, yoghurt and egg.
    usualIngredients: [gluten, egg, milk]
  karydopita:
    target: καρυδόπιτα
    english: walnut cake
    description: A spiced syrup cake, often with brandy.
    usualIngredients: [gluten, egg, milk, tree_nuts, alcohol]
  ravani:
    target: ραβανί
    english: semolina cake
    description: A light syrup sponge, often with almonds.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  samali:
    target: σάμαλι
    english: mastic semolina cake
    description: A dense syrup cake topped with almonds.
    usualIngredients: [gluten, milk, tree_nuts]
  ekmek:
    target: εκμέκ
    english: ekmek
    description: Syrup pastry under custard, cream and nuts.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  loukoumades:
    target: λουκουμάδες
    english: honey doughnuts
    description: Fried dough balls with honey and walnuts or sesame.
    usualIngredients: [gluten, tree_nuts, sesame]
  diples:
    target: δίπλες
    english: fried pastry rolls
    description: Thin pastry with honey and walnuts.
    usualIngredients: [gluten, egg, tree_nuts, alcohol]
  xerotigana:
    target: ξεροτήγανα
    english: Cretan pastry spirals
    description: Fried strips with honey, nuts and sesame.
    usualIngredients: [gluten, tree_nuts, sesame, alcohol]
  chalvas:
    target: χαλβάς
    english: halva
    description: A semolina pudding with nuts, or a block of sweet sesame paste.
    usualIngredients: [gluten, tree_nuts, sesame]
  ryzogalo:
    target: ρυζόγαλο
    english: rice pudding
    description: Served cold with cinnamon, and sometimes made with egg.
    usualIngredients: [egg, milk]
  giaourti_me_meli:
    target: γιαούρτι με μέλι
    english: yoghurt with honey
    description: Strained yoghurt, usually with walnuts.
    usualIngredients: [milk, tree_nuts]
  glyko_tou_koutaliou:
    target: γλυκό του κουταλιού
    english: spoon sweet
    description: Fruit preserved in syrup, sometimes with almonds.
  ypovrychio:
    target: υποβρύχιο
    english: submarine
    description: A spoonful of vanilla or mastic fondant in cold water.
  loukoumi:
    target: λουκούμι
    english: Turkish delight
    description: A soft, sugared cube, often with nuts.
    usualIngredients: [tree_nuts]
  pasteli:
    target: παστέλι
    english: sesame bar
    description: Sesame and honey, often with nuts or peanuts.
    usualIngredients: [peanuts, tree_nuts, sesame]
  mantolato:
    target: μαντολάτο
    english: nougat
    description: Honey, egg white and almonds.
    usualIngredients: [egg, tree_nuts]
  amygdalota:
    target: αμυγδαλωτά
    english: almond sweets
    description: Soft macaroons.
    usualIngredients: [egg, tree_nuts]
  kourampiedes:
    target: κουραμπιέδες
    english: almond shortbread
    description: Butter biscuits in icing sugar.
    usualIngredients: [gluten, milk, tree_nuts, alcohol]
  melomakarona:
    target: μελομακάρονα
    english: honey biscuits
    description: Spiced Christmas biscuits with walnuts.
    usualIngredients: [gluten, tree_nuts, alcohol]
  koulourakia:
    target: κουλουράκια
    english: biscuits
    description: Small twisted butter biscuits, often with sesame.
    usualIngredients: [gluten, egg, milk, sesame]
  moustokouloura:
    target: μουστοκούλουρα
    english: grape must biscuits
    description: Dark, spiced rings.
    usualIngredients: [gluten, sulphites, alcohol]
  moustaleyria:
    target: μουσταλευριά
    english: grape must pudding
    description: Set with flour and topped with walnuts and sesame.
    usualIngredients: [gluten, tree_nuts, sesame, sulphites]
  tsoureki:
    target: τσουρέκι
    english: sweet plaited loaf
    description: A brioche scented with mahlab and topped with almonds.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  vasilopita:
    target: βασιλόπιτα
    english: New Year cake
    description: A cake with a coin hidden inside.
    usualIngredients: [gluten, egg, milk, tree_nuts, alcohol]
  trigona_panoramatos:
    target: τρίγωνα Πανοράματος
    english: cream triangles
    description: Syrupy filo cones filled with custard.
    usualIngredients: [gluten, egg, milk]
  mosaiko:
    target: μωσαϊκό
    english: chocolate biscuit cake
    description: A chilled slice, usually with brandy and nuts.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts, alcohol]
  sokolatopita:
    target: σοκολατόπιτα
    english: chocolate cake
    description: A moist cake with sauce.
    usualIngredients: [gluten, egg, soy, milk]
  milopita:
    target: μηλόπιτα
    english: apple pie
    description: Apple and cinnamon, often with walnuts.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  pasta:
    target: πάστα
    english: cream slice
    description: An individual cream cake, not pasta.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts]
  pagoto:
    target: παγωτό
    english: ice cream
    description: Sold by the scoop; many flavours have nuts or biscuit.
    usualIngredients: [egg, milk]
  kaimaki:
    target: καϊμάκι
    english: mastic ice cream
    description: A chewy ice cream; the word also means the froth on Greek coffee.
    usualIngredients: [milk]
  granita:
    target: γρανίτα
    english: slush
    description: Crushed ice with fruit syrup.
  karpouzi:
    target: καρπούζι
    english: watermelon
    description: Often brought on the house after a meal.
Drinks:
  ellinikos_kafes:
    target: ελληνικός καφές
    english: Greek coffee
    description: A small, unfiltered coffee; leave the grounds.
  frape:
    target: φραπέ
    english: frappé
    description: Instant coffee shaken with ice, with milk if you ask.
  frento_espreso:
    target: φρέντο εσπρέσο
    english: iced espresso
    description: A double espresso shaken with ice.
  frento_kapoutsino:
    target: φρέντο καπουτσίνο
    english: iced cappuccino
    description: Iced espresso under cold milk foam.
    usualIngredients: [milk]
  kafes_filtrou:
    target: καφές φίλτρου
    english: filter coffee
    description: Also called French coffee.
  nes:
    target: νες
    english: hot instant coffee
    description: Whisked to a froth, with milk if you ask.
  tsai_tou_vounou:
    target: τσάι του βουνού
    english: mountain tea
    description: An infusion of ironwort.
  chamomili:
    target: χαμομήλι
    english: camomile tea
    description: A flower infusion.
  faskomilo:
    target: φασκόμηλο
    english: sage tea
    description: A strong herbal infusion.
  diktamo:
    target: δίκταμο
    english: dittany tea
    description: A Cretan herbal infusion.
  fysikos_chymos:
    target: φυσικός χυμός
    english: fresh juice
    description: Usually squeezed orange.
  portokalada:
    target: πορτοκαλάδα
    english: orangeade
    description: Fizzy, or still if you ask.
  lemonada:
    target: λεμονάδα
    english: lemonade
    description: Bottled and fizzy, or homemade.
  vyssinada:
    target: βυσσινάδα
    english: sour cherry drink
    description: Cherry syrup with cold water.
  soumada:
    target: σουμάδα
    english: almond drink
    description: Sweet almond syrup with water.
    usualIngredients: [tree_nuts]
  tsitsimpira:
    target: τσιτσιμπίρα
    english: Corfu ginger beer
    description: A lightly fermented ginger and lemon drink.
  soda:
    target: σόδα
    english: soda water
    description: A small bottle of fizzy water.
  ariani:
    target: αριάνι
    english: yoghurt drink
    description: Thin, salted yoghurt.
    usualIngredients: [milk]
  ouzo:
    target: ούζο
    english: ouzo
    description: An aniseed spirit that clouds with water.
    usualIngredients: [alcohol]
  tsipouro:
    target: τσίπουρο
    english: tsipouro
    description: A strong grape spirit, plain or with aniseed.
    usualIngredients: [alcohol]
  tsikoudia:
    target: τσικουδιά
    english: Cretan grape spirit
    description: Strong and clear, also called raki.
    usualIngredients: [alcohol]
  raki:
    target: ρακή
    english: raki
    description: A grape spirit, often brought on the house.
    usualIngredients: [alcohol]
  rakomelo:
    target: ρακόμελο
    english: honey raki
    description: Grape spirit with honey and spices, often warm.
    usualIngredients: [alcohol]
  masticha:
    target: μαστίχα
    english: mastic liqueur
    description: A sweet, resin-flavoured liqueur from Chios.
    usualIngredients: [alcohol]
  kitro:
    target: κίτρο
    english: citron liqueur
    description: Made on Naxos from citron leaves.
    usualIngredients: [alcohol]
  koumkouat:
    target: κουμκουάτ
    english: kumquat liqueur
    description: A sweet, orange-coloured liqueur from Corfu.
    usualIngredients: [alcohol]
  tentoura:
    target: τεντούρα
    english: tentoura
    description: A cinnamon and clove liqueur from Patras.
    usualIngredients: [alcohol]
  koniak:
    target: κονιάκ
    english: brandy
    description: Usually a sweetish Greek spirit blended with wine.
    usualIngredients: [sulphites, alcohol]
  retsina:
    target: ρετσίνα
    english: retsina
    description: White wine flavoured with pine resin.
    usualIngredients: [sulphites, alcohol]
  chyma_krasi:
    target: χύμα κρασί
    english: house wine
    description: Served in a jug and ordered by the kilo, meaning a litre.
    usualIngredients: [sulphites, alcohol]
  leyko_krasi:
    target: λευκό κρασί
    english: white wine
    description: By the glass, jug or bottle.
    usualIngredients: [sulphites, alcohol]
  kokkino_krasi:
    target: κόκκινο κρασί
    english: red wine
    description: Also printed as erythrós.
    usualIngredients: [sulphites, alcohol]
  roze:
    target: ροζέ
    english: rosé
    description: Pink wine.
    usualIngredients: [sulphites, alcohol]
  asyrtiko:
    target: ασύρτικο
    english: Assyrtiko
    description: A sharp, dry white, best known from Santorini.
    usualIngredients: [sulphites, alcohol]
  moschofilero:
    target: μοσχοφίλερο
    english: Moschofilero
    description: A light, floral white.
    usualIngredients: [sulphites, alcohol]
  malagouzia:
    target: μαλαγουζιά
    english: Malagousia
    description: An aromatic white.
    usualIngredients: [sulphites, alcohol]
  agiorgitiko:
    target: αγιωργίτικο
    english: Agiorgitiko
    description: A soft red from Nemea.
    usualIngredients: [sulphites, alcohol]
  xinomayro:
    target: ξινόμαυρο
    english: Xinomavro
    description: A tannic northern red.
    usualIngredients: [sulphites, alcohol]
  mayrodafni:
    target: μαυροδάφνη
    english: Mavrodaphne
    description: Usually a sweet, fortified red.
    usualIngredients: [sulphites, alcohol]
  vinsanto:
    target: βινσάντο
    english: Vinsanto
    description: A sweet Santorini wine from sun-dried grapes.
    usualIngredients: [sulphites, alcohol]
  mpira_varelisia:
    target: μπίρα βαρελίσια
    english: draught beer
    description: Usually lager.
    usualIngredients: [gluten, alcohol]
Cooking terms:
  orektika:
    target: ορεκτικά
    english: starters
    description: Small dishes for the middle of the table.
  kyrios_piata:
    target: κυρίως πιάτα
    english: main courses
    description: The larger dishes.
  aloifes:
    target: αλοιφές
    english: dips
    description: Spreads such as tzatziki.
  mageireyta:
    target: μαγειρευτά
    english: ready-cooked dishes
    description: Stews and bakes made earlier in the day.
  ladera:
    target: λαδερά
    english: dishes cooked in oil
    description: Vegetables stewed in olive oil, often served with feta.
  tis_oras:
    target: της ώρας
    english: cooked to order
    description: Grilled meat, mostly.
  piato_imeras:
    target: πιάτο ημέρας
    english: dish of the day
    description: Ask what it is today.
  nistisimo:
    target: νηστίσιμο
    english: fasting food
    description: Follows Orthodox fasting rules, which allow shellfish, roe, nuts and sesame.
  merida:
    target: μερίδα
    english: portion
    description: Served on a plate, usually with chips.
  temachio:
    target: τεμάχιο
    english: piece
    description: The price is for one.
  kouver:
    target: κουβέρ
    english: bread charge
    description: A charge per person for bread.
  katepsygmeno:
    target: κατεψυγμένο
    english: frozen
    description: Often shortened, or marked with an asterisk.
  fresko:
    target: φρέσκο
    english: fresh
    description: Fresh fish is usually priced by the kilo.
  ichthyotrofeiou:
    target: ιχθυοτροφείου
    english: farmed
    description: Said of fish.
    usualIngredients: [fish]
  psito:
    target: ψητό
    english: grilled or roast
    description: Cooked on the grill or in the oven.
  sta_karvouna:
    target: στα κάρβουνα
    english: charcoal-grilled
    description: Cooked over coals.
  sti_schara:
    target: στη σχάρα
    english: grilled
    description: Cooked on a grill.
  souvlas:
    target: σούβλας
    english: spit-roast
    description: Turned on a spit.
  ston_fourno:
    target: στον φούρνο
    english: baked
    description: Cooked in the oven.
  gastras:
    target: γάστρας
    english: pot-roast
    description: Cooked slowly in a covered pot.
  tiganito:
    target: τηγανητό
    english: fried
    description: Usually floured first.
    usualIngredients: [gluten]
  pane:
    target: πανέ
    english: breaded
    description: Coated in egg and crumbs.
    usualIngredients: [gluten, egg]
  vrasto:
    target: βραστό
    english: boiled
    description: Cooked in water or broth.
  achnisto:
    target: αχνιστό
    english: steamed
    description: Often steamed with wine.
    usualIngredients: [sulphites, alcohol]
  kapnisto:
    target: καπνιστό
    english: smoked
    description: Cured over smoke.
  pasto:
    target: παστό
    english: salted
    description: Preserved in salt.
  omo:
    target: ωμό
    english: raw
    description: Served uncooked.
  kokkinisto:
    target: κοκκινιστό
    english: in tomato sauce
    description: Braised with tomato and usually wine.
    usualIngredients: [sulphites, alcohol]
  lemonato:
    target: λεμονάτο
    english: in lemon sauce
    description: Often thickened with flour.
    usualIngredients: [gluten]
  krasato:
    target: κρασάτο
    english: in wine
    description: Braised in wine.
    usualIngredients: [sulphites, alcohol]
  plaki:
    target: πλακί
    english: baked with tomato
    description: With onion, garlic and oil.
  giachni:
    target: γιαχνί
    english: stewed
    description: Cooked with onion and tomato.
  aygolemono:
    target: αυγολέμονο
    english: egg and lemon sauce
    description: Beaten with the dish’s broth, and often thickened with flour.
    usualIngredients: [gluten, egg]
  ladolemono:
    target: λαδολέμονο
    english: oil and lemon dressing
    description: Often whisked with mustard.
    usualIngredients: [mustard]
  mpesamel:
    target: μπεσαμέλ
    english: béchamel
    description: A thick white sauce with egg and cheese.
    usualIngredients: [gluten, egg, milk]
  sos:
    target: σως
    english: house sauce
    description: At a grill, usually mayonnaise with mustard and yoghurt.
    usualIngredients: [egg, milk, mustard]
  kaytero:
    target: καυτερό
    english: spicy
    description: Hot with chilli.
  sketos:
    target: σκέτος
    english: unsweetened
    description: Coffee with no sugar added.
  metrios:
    target: μέτριος
    english: medium sweet
    description: Coffee with about one spoonful of sugar.
  glykos:
    target: γλυκός
    english: sweet
    description: Coffee with about two spoonfuls of sugar.
  xiros:
    target: ξηρός
    english: dry
    description: Said of wine.
  imiglykos:
    target: ημίγλυκος
    english: medium sweet wine
    description: Noticeably sweet.
    usualIngredients: [sulphites, alcohol]
