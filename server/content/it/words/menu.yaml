Starters:
  antipasto_misto:
    target: antipasto misto
    english: mixed starter
    description: A plate of cured meats, cheeses and preserved vegetables.
    usualIngredients: [milk, tree_nuts, celery, sulphites, meat, pork]
  antipasto_di_mare:
    target: antipasto di mare
    english: seafood starter
    description: Small portions of marinated and cooked fish and shellfish.
    usualIngredients: [crustaceans, molluscs, fish, celery]
  bruschetta:
    target: bruschetta
    english: garlic toast
    description: Toasted bread rubbed with garlic, usually topped with tomato.
    usualIngredients: [gluten]
  crostini_toscani:
    target: crostini toscani
    english: chicken liver toasts
    description: Toasts spread with chicken liver, anchovy and caper paste.
    usualIngredients: [gluten, fish, milk, celery, sulphites, meat, offal, alcohol]
  caprese:
    target: caprese
    english: mozzarella and tomato salad
    description: Sliced mozzarella and tomato with basil and oil.
    usualIngredients: [milk]
  prosciutto_e_melone:
    target: prosciutto e melone
    english: ham and melon
    description: Cured ham served over slices of melon.
    usualIngredients: [meat, pork]
  carpaccio_di_manzo:
    target: carpaccio di manzo
    english: beef carpaccio
    description: Paper-thin raw beef with oil, lemon and shaved cheese.
    usualIngredients: [egg, milk, meat]
  battuta_di_manzo:
    target: battuta di manzo
    english: beef tartare
    description: Raw beef chopped by knife and lightly dressed.
    usualIngredients: [meat]
  vitello_tonnato:
    target: vitello tonnato
    english: veal with tuna sauce
    description: Cold sliced veal under a tuna, anchovy and caper mayonnaise.
    usualIngredients: [egg, fish, celery, mustard, sulphites, meat, alcohol]
  bagna_cauda:
    target: bagna cauda
    english: hot anchovy dip
    description: A Piedmontese garlic and anchovy dip for vegetables.
    usualIngredients: [fish, milk]
  insalata_di_mare:
    target: insalata di mare
    english: seafood salad
    description: Cold squid, octopus, prawns and mussels in oil and lemon.
    usualIngredients: [crustaceans, molluscs, celery, sulphites]
  insalata_di_polpo:
    target: insalata di polpo
    english: octopus salad
    description: Boiled octopus with oil, lemon and often potato.
    usualIngredients: [molluscs, celery]
  alici_marinate:
    target: alici marinate
    english: marinated anchovies
    description: Raw fresh anchovies cured in vinegar or lemon.
    usualIngredients: [fish, sulphites]
  sarde_in_saor:
    target: sarde in saor
    english: sweet and sour sardines
    description: Venetian fried sardines marinated with onions, raisins and pine nuts.
    usualIngredients: [gluten, fish, tree_nuts, sulphites]
  baccala_mantecato:
    target: baccalà mantecato
    english: whipped cod
    description: Venetian dried cod beaten to a cream, on bread or polenta.
    usualIngredients: [gluten, fish, milk]
  impepata_di_cozze:
    target: impepata di cozze
    english: peppered mussels
    description: Mussels steamed open with black pepper.
    usualIngredients: [molluscs]
  crudo_di_mare:
    target: crudo di mare
    english: raw seafood
    description: Raw fish, prawns and shellfish.
    usualIngredients: [crustaceans, molluscs, fish, sulphites]
  fiori_di_zucca:
    target: fiori di zucca
    english: fried courgette flowers
    description: Battered flowers, often stuffed with mozzarella and anchovy.
    usualIngredients: [gluten, egg, fish, milk]
  olive_ascolane:
    target: olive ascolane
    english: stuffed fried olives
    description: Large olives filled with meat, breaded and fried.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  mozzarella_in_carrozza:
    target: mozzarella in carrozza
    english: fried mozzarella sandwich
    description: Bread and mozzarella dipped in egg and fried, often with anchovy.
    usualIngredients: [gluten, egg, fish, milk]
  panzanella:
    target: panzanella
    english: bread salad
    description: Soaked stale bread with tomato, onion, basil and vinegar.
    usualIngredients: [gluten, sulphites]
  tagliere:
    target: tagliere
    english: sharing board
    description: A board of cured meats and cheeses with bread.
    usualIngredients: [gluten, milk, tree_nuts, meat, pork]
  cicchetti:
    target: cicchetti
    english: Venetian bar snacks
    description: Small bites on bread or sticks, with fish, meat or cheese.
    usualIngredients: [gluten, crustaceans, molluscs, egg, fish, milk, meat, pork]
  insalata_russa:
    target: insalata russa
    english: Russian salad
    description: Diced vegetables in mayonnaise, sometimes with tuna.
    usualIngredients: [egg, fish, mustard, sulphites]
  frittata:
    target: frittata
    english: omelette
    description: A thick flat omelette with vegetables or cheese.
    usualIngredients: [egg, milk]
  sformato:
    target: sformato
    english: savoury flan
    description: A baked vegetable custard, often with a cheese sauce.
    usualIngredients: [gluten, egg, milk]
Pasta and rice:
  spaghetti_al_pomodoro:
    target: spaghetti al pomodoro
    english: spaghetti with tomato
    description: Spaghetti in tomato and basil sauce, usually with cheese.
    usualIngredients: [gluten, milk]
  aglio_olio_e_peperoncino:
    target: aglio, olio e peperoncino
    english: garlic, oil and chilli pasta
    description: Spaghetti tossed in oil with garlic and chilli.
    usualIngredients: [gluten]
  carbonara:
    target: carbonara
    english: carbonara
    description: Pasta with egg, cured pork cheek, pecorino and pepper.
    usualIngredients: [gluten, egg, milk, meat, pork]
  amatriciana:
    target: amatriciana
    english: amatriciana
    description: Pasta with tomato, cured pork cheek and pecorino.
    usualIngredients: [gluten, milk, sulphites, meat, pork, alcohol]
  gricia:
    target: gricia
    english: gricia
    description: Pasta with cured pork cheek, pecorino and pepper.
    usualIngredients: [gluten, milk, meat, pork]
  cacio_e_pepe:
    target: cacio e pepe
    english: cheese and pepper pasta
    description: Long pasta coated in pecorino and black pepper.
    usualIngredients: [gluten, egg, milk]
  penne_all_arrabbiata:
    target: penne all’arrabbiata
    english: spicy tomato penne
    description: Penne in tomato sauce with garlic and chilli.
    usualIngredients: [gluten, milk]
  puttanesca:
    target: puttanesca
    english: puttanesca
    description: Pasta with tomato, olives, capers and often anchovies.
    usualIngredients: [gluten, fish]
  tagliatelle_al_ragu:
    target: tagliatelle al ragù
    english: tagliatelle with meat sauce
    description: Egg ribbons with slow-cooked beef and pork sauce.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  lasagne:
    target: lasagne
    english: lasagne
    description: Baked pasta layered with meat sauce, béchamel and cheese.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  cannelloni:
    target: cannelloni
    english: cannelloni
    description: Baked pasta tubes filled with meat, or ricotta and spinach.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  pasta_al_forno:
    target: pasta al forno
    english: baked pasta
    description: Short pasta baked with meat sauce and cheese.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  ravioli:
    target: ravioli
    english: ravioli
    description: Egg pasta parcels, most often of ricotta and spinach, sometimes of meat.
    usualIngredients: [gluten, egg, milk, meat, pork]
  tortellini_in_brodo:
    target: tortellini in brodo
    english: tortellini in broth
    description: Tiny pork and cheese parcels in meat broth.
    usualIngredients: [gluten, egg, milk, tree_nuts, celery, meat, pork]
  tortelloni:
    target: tortelloni
    english: tortelloni
    description: Large ricotta parcels, usually with butter and sage.
    usualIngredients: [gluten, egg, milk]
  tortelli_di_zucca:
    target: tortelli di zucca
    english: pumpkin tortelli
    description: Parcels of pumpkin, amaretti and mustard fruits.
    usualIngredients: [gluten, egg, milk, tree_nuts, mustard]
  cappelletti:
    target: cappelletti
    english: cappelletti
    description: Small parcels of cheese or meat, in broth or sauce.
    usualIngredients: [gluten, egg, milk, tree_nuts, celery, meat, pork]
  agnolotti:
    target: agnolotti
    english: agnolotti
    description: Piedmontese parcels of roast meat.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  casoncelli:
    target: casoncelli
    english: casoncelli
    description: Lombard meat parcels with butter, sage and bacon.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, meat, pork]
  casunziei:
    target: casunziei
    english: beetroot ravioli
    description: Dolomite half-moons with butter and poppy seeds.
    usualIngredients: [gluten, egg, milk]
  culurgiones:
    target: culurgiones
    english: culurgiones
    description: Sardinian parcels of potato, pecorino and mint.
    usualIngredients: [gluten, milk]
  pansoti:
    target: pansoti
    english: pansoti
    description: Ligurian parcels of greens and cheese in walnut sauce.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, alcohol]
  trofie_al_pesto:
    target: trofie al pesto
    english: trofie with pesto
    description: Pasta twists with basil, pine nut and cheese sauce.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  pasta_alla_norma:
    target: pasta alla Norma
    english: pasta with aubergine
    description: Sicilian pasta with tomato, fried aubergine and salted ricotta.
    usualIngredients: [gluten, milk]
  pasta_con_le_sarde:
    target: pasta con le sarde
    english: pasta with sardines
    description: Sicilian pasta with sardines, wild fennel, raisins and pine nuts.
    usualIngredients: [gluten, fish, tree_nuts, sulphites]
  orecchiette_alle_cime_di_rapa:
    target: orecchiette alle cime di rapa
    english: orecchiette with turnip tops
    description: Ear-shaped pasta with greens, garlic and anchovy.
    usualIngredients: [gluten, fish]
  spaghetti_alle_vongole:
    target: spaghetti alle vongole
    english: spaghetti with clams
    description: Spaghetti with clams, garlic and white wine.
    usualIngredients: [gluten, molluscs, sulphites, alcohol]
  spaghetti_allo_scoglio:
    target: spaghetti allo scoglio
    english: seafood spaghetti
    description: Spaghetti with mussels, clams, squid and prawns.
    usualIngredients: [gluten, crustaceans, molluscs, fish, sulphites, alcohol]
  spaghetti_al_nero_di_seppia:
    target: spaghetti al nero di seppia
    english: spaghetti with cuttlefish ink
    description: Black spaghetti with cuttlefish and its ink.
    usualIngredients: [gluten, molluscs, fish, sulphites, alcohol]
  spaghetti_alla_bottarga:
    target: spaghetti alla bottarga
    english: spaghetti with cured roe
    description: Spaghetti with grated mullet or tuna roe.
    usualIngredients: [gluten, fish]
  linguine_all_astice:
    target: linguine all’astice
    english: lobster linguine
    description: Flat pasta with lobster and tomato.
    usualIngredients: [gluten, crustaceans, fish, sulphites, alcohol]
  pappardelle_al_cinghiale:
    target: pappardelle al cinghiale
    english: pappardelle with wild boar
    description: Wide egg ribbons with wild boar sauce.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  pici_all_aglione:
    target: pici all’aglione
    english: pici with garlic sauce
    description: Thick Tuscan noodles in tomato and garlic.
    usualIngredients: [gluten, sulphites, alcohol]
  bigoli_in_salsa:
    target: bigoli in salsa
    english: bigoli with anchovy
    description: Thick Venetian noodles with onion and anchovy.
    usualIngredients: [gluten, egg, fish, sulphites, alcohol]
  tajarin:
    target: tajarin
    english: tajarin
    description: Fine Piedmontese egg noodles, with butter or meat sauce.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  pasta_alla_genovese:
    target: pasta alla genovese
    english: pasta with onion and beef
    description: Neapolitan pasta with slow-cooked onions and beef.
    usualIngredients: [gluten, milk, celery, sulphites, meat, pork, alcohol]
  rigatoni_con_la_pajata:
    target: rigatoni con la pajata
    english: rigatoni with calf intestine
    description: Roman pasta with milk-fed calf intestine in tomato.
    usualIngredients: [gluten, milk, celery, sulphites, meat, offal, alcohol]
  malloreddus:
    target: malloreddus
    english: malloreddus
    description: Small Sardinian pasta shells with sausage and tomato.
    usualIngredients: [gluten, milk, sulphites, meat, pork, alcohol]
  fregola:
    target: fregola
    english: fregola
    description: Toasted Sardinian pasta beads, usually with clams.
    usualIngredients: [gluten, molluscs, fish, sulphites, alcohol]
  pizzoccheri:
    target: pizzoccheri
    english: pizzoccheri
    description: Buckwheat ribbons with cabbage, potato, butter and cheese.
    usualIngredients: [gluten, buckwheat, egg, milk]
  pasta_in_bianco:
    target: pasta in bianco
    english: plain pasta
    description: Pasta with only butter or oil, and cheese.
    usualIngredients: [gluten, milk]
  gnocchi:
    target: gnocchi
    english: gnocchi
    description: Small potato and flour dumplings with a sauce.
    usualIngredients: [gluten, egg, milk]
  gnocchi_alla_sorrentina:
    target: gnocchi alla sorrentina
    english: Sorrento-style gnocchi
    description: Potato dumplings baked with tomato and mozzarella.
    usualIngredients: [gluten, egg, milk]
  gnocchi_alla_romana:
    target: gnocchi alla romana
    english: semolina gnocchi
    description: Discs of semolina baked with butter and cheese.
    usualIngredients: [gluten, egg, milk]
  canederli:
    target: canederli
    english: bread dumplings
    description: Alpine dumplings with smoked ham, in broth or butter.
    usualIngredients: [gluten, egg, milk, celery, meat, pork]
  crespelle:
    target: crespelle
    english: savoury pancakes
    description: Pancakes filled with ham, cheese or vegetables and baked in béchamel.
    usualIngredients: [gluten, egg, milk, meat, pork]
  risotto_alla_milanese:
    target: risotto alla milanese
    english: saffron risotto
    description: Rice with saffron, beef marrow, stock, butter and cheese.
    usualIngredients: [egg, milk, celery, sulphites, meat, offal, alcohol]
  risotto_ai_funghi:
    target: risotto ai funghi
    english: mushroom risotto
    description: Creamy rice with mushrooms, stock, butter and cheese.
    usualIngredients: [egg, milk, celery, sulphites, meat, alcohol]
  risotto_alla_pescatora:
    target: risotto alla pescatora
    english: seafood risotto
    description: Rice with mussels, clams, squid and prawns.
    usualIngredients: [crustaceans, molluscs, fish, milk, celery, sulphites, alcohol]
  risi_e_bisi:
    target: risi e bisi
    english: rice and peas
    description: Soupy Venetian rice with peas and bacon.
    usualIngredients: [egg, milk, celery, meat, pork]
  riso_patate_e_cozze:
    target: riso, patate e cozze
    english: rice, potato and mussel bake
    description: A layered bake from Bari, topped with cheese and crumbs.
    usualIngredients: [gluten, molluscs, milk]
  polenta:
    target: polenta
    english: polenta
    description: Cooked maize meal, soft or grilled, often with butter.
    usualIngredients: [milk]
  polenta_taragna:
    target: polenta taragna
    english: buckwheat polenta
    description: Maize and buckwheat meal with butter and cheese.
    usualIngredients: [buckwheat, milk]
Soups:
  minestrone:
    target: minestrone
    english: vegetable soup
    description: Thick vegetable and bean soup with pasta or rice, cheese and often bacon.
    usualIngredients: [gluten, milk, celery, meat, pork]
  pasta_e_fagioli:
    target: pasta e fagioli
    english: pasta and bean soup
    description: Thick bean soup with pasta, often with pork rind or bacon.
    usualIngredients: [gluten, egg, milk, celery, meat, pork]
  pasta_e_ceci:
    target: pasta e ceci
    english: pasta and chickpea soup
    description: Thick chickpea soup with pasta, sometimes with anchovy.
    usualIngredients: [gluten, fish, celery]
  ribollita:
    target: ribollita
    english: Tuscan bread soup
    description: Beans, black cabbage and bread cooked until thick.
    usualIngredients: [gluten, celery]
  pappa_al_pomodoro:
    target: pappa al pomodoro
    english: tomato and bread soup
    description: A thick Tuscan mush of bread, tomato and basil.
    usualIngredients: [gluten, celery]
  zuppa_di_farro:
    target: zuppa di farro
    english: spelt soup
    description: Spelt and bean soup, often with bacon.
    usualIngredients: [gluten, celery, meat, pork]
  zuppa_di_lenticchie:
    target: zuppa di lenticchie
    english: lentil soup
    description: Lentils stewed with vegetables.
    usualIngredients: [celery]
  zuppa_d_orzo:
    target: zuppa d’orzo
    english: barley soup
    description: Alpine barley soup with smoked ham.
    usualIngredients: [gluten, milk, celery, meat, pork]
  vellutata:
    target: vellutata
    english: cream soup
    description: Smooth vegetable soup, often with cream and croutons.
    usualIngredients: [gluten, milk, celery]
  brodo:
    target: brodo
    english: broth
    description: Clear stock, usually of beef or chicken.
    usualIngredients: [celery, meat]
  stracciatella_in_brodo:
    target: stracciatella in brodo
    english: egg drop soup
    description: Meat broth with beaten egg and cheese.
    usualIngredients: [gluten, egg, milk, celery, meat]
  passatelli:
    target: passatelli
    english: passatelli
    description: Strands of breadcrumb, egg and cheese in meat broth.
    usualIngredients: [gluten, egg, milk, celery, meat]
  jota:
    target: jota
    english: bean and sauerkraut soup
    description: A Trieste soup with potato and smoked pork.
    usualIngredients: [gluten, meat, pork]
  zuppa_di_pesce:
    target: zuppa di pesce
    english: fish soup
    description: Mixed fish and shellfish in tomato broth, with bread.
    usualIngredients: [gluten, crustaceans, molluscs, fish, celery, sulphites, alcohol]
  cacciucco:
    target: cacciucco
    english: Livorno fish stew
    description: A spicy stew of fish, octopus and shellfish on bread.
    usualIngredients: [gluten, crustaceans, molluscs, fish, celery, sulphites, alcohol]
  brodetto:
    target: brodetto
    english: Adriatic fish stew
    description: Mixed fish and shellfish stewed with tomato or vinegar.
    usualIngredients: [gluten, crustaceans, molluscs, fish, celery, sulphites, alcohol]
  busecca:
    target: busecca
    english: tripe soup
    description: A Lombard and Ticinese soup of tripe, beans and vegetables.
    usualIngredients: [milk, celery, meat, pork, offal]
  fave_e_cicoria:
    target: fave e cicoria
    english: broad bean purée with chicory
    description: Apulian mashed dried broad beans with bitter greens and bread.
    usualIngredients: [gluten]
Meat:
  bistecca_alla_fiorentina:
    target: bistecca alla fiorentina
    english: T-bone steak
    description: A huge steak served rare and priced by weight.
    usualIngredients: [meat]
  tagliata:
    target: tagliata
    english: sliced steak
    description: Grilled beef in slices, often with rocket and shaved cheese.
    usualIngredients: [egg, milk, meat]
  filetto:
    target: filetto
    english: fillet steak
    description: The tenderest cut, usually of beef.
    usualIngredients: [meat]
  costata:
    target: costata
    english: rib steak
    description: A beef steak on the bone.
    usualIngredients: [meat]
  controfiletto:
    target: controfiletto
    english: sirloin
    description: A boneless beef steak.
    usualIngredients: [meat]
  cotoletta_alla_milanese:
    target: cotoletta alla milanese
    english: breaded veal cutlet
    description: A veal chop in breadcrumbs, fried in butter.
    usualIngredients: [gluten, egg, milk, meat]
  ossobuco:
    target: ossobuco
    english: braised veal shin
    description: A slice of shin with its marrow bone.
    usualIngredients: [gluten, milk, celery, sulphites, meat, offal, alcohol]
  saltimbocca:
    target: saltimbocca
    english: veal with ham and sage
    description: Thin veal topped with cured ham, cooked in butter and wine.
    usualIngredients: [gluten, milk, sulphites, meat, pork, alcohol]
  scaloppine:
    target: scaloppine
    english: escalopes
    description: Thin floured slices of veal in a lemon or wine sauce.
    usualIngredients: [gluten, milk, sulphites, meat, alcohol]
  brasato:
    target: brasato
    english: braised beef
    description: Beef cooked slowly in red wine.
    usualIngredients: [gluten, milk, celery, sulphites, meat, alcohol]
  spezzatino:
    target: spezzatino
    english: meat stew
    description: Chunks of beef or veal stewed with vegetables.
    usualIngredients: [gluten, milk, celery, sulphites, meat, alcohol]
  peposo:
    target: peposo
    english: peppery beef stew
    description: Tuscan beef cooked with red wine and black pepper.
    usualIngredients: [sulphites, meat, alcohol]
  bollito_misto:
    target: bollito misto
    english: mixed boiled meats
    description: Beef, tongue, hen and sausage with green sauce and mustard fruits.
    usualIngredients: [gluten, egg, fish, celery, mustard, sulphites, meat, pork, offal]
  arrosto:
    target: arrosto
    english: roast
    description: Roast meat, usually veal or pork, with its juices.
    usualIngredients: [gluten, milk, celery, sulphites, meat, pork, alcohol]
  polpette:
    target: polpette
    english: meatballs
    description: Balls of minced meat, bread and cheese, fried or in tomato.
    usualIngredients: [gluten, egg, milk, meat, pork]
  polpettone:
    target: polpettone
    english: meatloaf
    description: Minced meat loaf, though in Genoa it is of potato and beans.
    usualIngredients: [gluten, egg, milk, meat, pork]
  involtini:
    target: involtini
    english: meat rolls
    description: Thin slices of meat rolled around ham and cheese.
    usualIngredients: [gluten, milk, celery, sulphites, meat, pork, alcohol]
  salsiccia:
    target: salsiccia
    english: sausage
    description: Fresh pork sausage.
    usualIngredients: [sulphites, meat, pork, alcohol]
  luganighe:
    target: luganighe
    english: Ticino sausages
    description: Spiced pork sausages, often with risotto or polenta.
    usualIngredients: [sulphites, meat, pork, alcohol]
  cotechino:
    target: cotechino
    english: boiled pork sausage
    description: A rich sausage with rind, served with lentils.
    usualIngredients: [sulphites, meat, pork, alcohol]
  zampone:
    target: zampone
    english: stuffed pig’s trotter
    description: A trotter filled with spiced pork and boiled.
    usualIngredients: [sulphites, meat, pork, alcohol]
  porchetta:
    target: porchetta
    english: roast pork
    description: Boned pork roasted with herbs and sliced.
    usualIngredients: [meat, pork]
  arista:
    target: arista
    english: roast pork loin
    description: Tuscan pork loin with garlic and rosemary.
    usualIngredients: [sulphites, meat, pork, alcohol]
  braciola:
    target: braciola
    english: chop
    description: A pork chop, though in the south it is a stuffed meat roll.
    usualIngredients: [meat, pork]
  costine:
    target: costine
    english: spare ribs
    description: Grilled or roast pork ribs.
    usualIngredients: [meat, pork]
  stinco:
    target: stinco
    english: shank
    description: A slow-roasted shin of pork or veal.
    usualIngredients: [celery, sulphites, meat, pork, alcohol]
  guancia:
    target: guancia
    english: braised cheek
    description: Beef or pork cheek braised until soft.
    usualIngredients: [gluten, celery, sulphites, meat, pork, alcohol]
  abbacchio:
    target: abbacchio
    english: young lamb
    description: Roman milk-fed lamb, roasted, grilled or cooked with vinegar and anchovy.
    usualIngredients: [fish, sulphites, meat, alcohol]
  costolette_d_agnello:
    target: costolette d’agnello
    english: lamb cutlets
    description: Small grilled lamb chops.
    usualIngredients: [meat]
  arrosticini:
    target: arrosticini
    english: mutton skewers
    description: Thin grilled skewers from Abruzzo.
    usualIngredients: [meat]
  capretto:
    target: capretto
    english: kid goat
    description: Young goat, usually roasted.
    usualIngredients: [milk, sulphites, meat, alcohol]
  pollo_alla_cacciatora:
    target: pollo alla cacciatora
    english: hunter’s chicken
    description: Chicken stewed with wine, herbs and often tomato.
    usualIngredients: [gluten, celery, sulphites, meat, alcohol]
  petto_di_pollo:
    target: petto di pollo
    english: chicken breast
    description: A thin slice, usually grilled.
    usualIngredients: [meat]
  tacchino:
    target: tacchino
    english: turkey
    description: Usually breast, roasted or in slices.
    usualIngredients: [meat]
  faraona:
    target: faraona
    english: guinea fowl
    description: A gamey bird, usually roasted.
    usualIngredients: [sulphites, meat, alcohol]
  anatra:
    target: anatra
    english: duck
    description: Served roasted, as breast or in a pasta sauce.
    usualIngredients: [sulphites, meat, alcohol]
  piccione:
    target: piccione
    english: pigeon
    description: Roasted or stuffed, and often served pink.
    usualIngredients: [sulphites, meat, alcohol]
  quaglia:
    target: quaglia
    english: quail
    description: A small bird, often wrapped in bacon.
    usualIngredients: [sulphites, meat, pork, alcohol]
  coniglio:
    target: coniglio
    english: rabbit
    description: Usually stewed with wine, herbs and olives.
    usualIngredients: [sulphites, meat, alcohol]
  cinghiale:
    target: cinghiale
    english: wild boar
    description: Usually stewed in red wine.
    usualIngredients: [celery, sulphites, meat, pork, alcohol]
  cervo:
    target: cervo
    english: venison
    description: Deer, usually stewed and served with polenta.
    usualIngredients: [gluten, milk, celery, sulphites, meat, alcohol]
  capriolo:
    target: capriolo
    english: roe deer
    description: Tender venison, stewed or as a saddle.
    usualIngredients: [gluten, milk, celery, sulphites, meat, alcohol]
  cavallo:
    target: cavallo
    english: horse meat
    description: Served as steak, stew or dried shreds.
    usualIngredients: [meat]
  trippa:
    target: trippa
    english: tripe
    description: Strips of cow’s stomach stewed in tomato, with cheese.
    usualIngredients: [milk, celery, sulphites, meat, pork, offal, alcohol]
  lampredotto:
    target: lampredotto
    english: Florentine tripe
    description: Boiled cow’s stomach in a roll with green sauce.
    usualIngredients: [gluten, egg, fish, celery, sulphites, meat, offal]
  fegato_alla_veneziana:
    target: fegato alla veneziana
    english: liver and onions
    description: Calf’s liver cooked with soft onions.
    usualIngredients: [gluten, milk, sulphites, meat, offal, alcohol]
  coda_alla_vaccinara:
    target: coda alla vaccinara
    english: oxtail stew
    description: Roman oxtail with tomato and celery, sometimes with pine nuts.
    usualIngredients: [tree_nuts, celery, sulphites, meat, pork, offal, alcohol]
  animelle:
    target: animelle
    english: sweetbreads
    description: Calf or lamb glands, floured and fried.
    usualIngredients: [gluten, milk, meat, offal]
  coratella:
    target: coratella
    english: lamb offal
    description: Lamb’s heart, lung and liver, fried with onion or artichokes.
    usualIngredients: [sulphites, meat, offal, alcohol]
  lingua:
    target: lingua
    english: tongue
    description: Boiled ox tongue, often with anchovy green sauce.
    usualIngredients: [gluten, egg, fish, celery, sulphites, meat, offal]
  rognone:
    target: rognone
    english: kidney
    description: Sliced veal kidney, fried with garlic and wine.
    usualIngredients: [gluten, milk, sulphites, meat, offal, alcohol]
  grigliata_mista:
    target: grigliata mista
    english: mixed grill
    description: Grilled sausage, pork, beef and chicken.
    usualIngredients: [meat, pork]
  lumache:
    target: lumache
    english: snails
    description: Land snails stewed with garlic and herbs.
    usualIngredients: [molluscs, milk, sulphites, alcohol]
Fish and seafood:
  branzino:
    target: branzino
    english: sea bass
    description: A white fish, often cooked whole and priced by weight.
    usualIngredients: [fish]
  spigola:
    target: spigola
    english: sea bass
    description: The name for sea bass in the centre and south.
    usualIngredients: [fish]
  orata:
    target: orata
    english: sea bream
    description: A white fish, usually baked or grilled whole.
    usualIngredients: [fish]
  pesce_spada:
    target: pesce spada
    english: swordfish
    description: A meaty steak, usually grilled.
    usualIngredients: [fish]
  tonno:
    target: tonno
    english: tuna
    description: A steak, often seared and left raw inside.
    usualIngredients: [fish]
  salmone:
    target: salmone
    english: salmon
    description: Served grilled, smoked or raw.
    usualIngredients: [fish]
  merluzzo:
    target: merluzzo
    english: cod
    description: A flaky white fish.
    usualIngredients: [fish]
  baccala:
    target: baccalà
    english: salt cod
    description: Soaked salt cod, stewed or fried in batter.
    usualIngredients: [gluten, fish, milk, sulphites, alcohol]
  stoccafisso:
    target: stoccafisso
    english: dried cod
    description: Air-dried cod, soaked and stewed with tomato or in milk.
    usualIngredients: [gluten, fish, milk, sulphites, alcohol]
  sogliola:
    target: sogliola
    english: sole
    description: A flat fish, often floured and fried in butter.
    usualIngredients: [gluten, fish, milk]
  rombo:
    target: rombo
    english: turbot
    description: A large flat fish, usually baked with potatoes.
    usualIngredients: [fish]
  rana_pescatrice:
    target: rana pescatrice
    english: monkfish
    description: A firm white fish, also called coda di rospo.
    usualIngredients: [fish]
  triglia:
    target: triglia
    english: red mullet
    description: A small, bony fish with a strong flavour.
    usualIngredients: [fish]
  dentice:
    target: dentice
    english: dentex
    description: A large bream, usually baked.
    usualIngredients: [fish]
  cernia:
    target: cernia
    english: grouper
    description: A firm white fish.
    usualIngredients: [fish]
  ricciola:
    target: ricciola
    english: amberjack
    description: A firm fish, grilled or served raw.
    usualIngredients: [fish]
  sgombro:
    target: sgombro
    english: mackerel
    description: An oily fish, grilled or marinated.
    usualIngredients: [fish]
  sarde:
    target: sarde
    english: sardines
    description: Fresh sardines, grilled, fried or stuffed.
    usualIngredients: [gluten, fish]
  acciughe:
    target: acciughe
    english: anchovies
    description: Small fish, salted or fresh, also called alici.
    usualIngredients: [fish]
  trota:
    target: trota
    english: trout
    description: A freshwater fish, grilled or smoked.
    usualIngredients: [fish]
  pesce_persico:
    target: pesce persico
    english: perch
    description: Lake fish fillets, floured and fried in butter.
    usualIngredients: [gluten, fish, milk]
  lavarello:
    target: lavarello
    english: lake whitefish
    description: A delicate lake fish, often with butter and sage.
    usualIngredients: [gluten, fish, milk]
  anguilla:
    target: anguilla
    english: eel
    description: A rich fish, grilled or stewed.
    usualIngredients: [fish, sulphites, alcohol]
  fritto_misto_di_mare:
    target: fritto misto di mare
    english: mixed fried seafood
    description: Floured and fried squid, prawns and small fish.
    usualIngredients: [gluten, crustaceans, molluscs, fish]
  calamari:
    target: calamari
    english: squid
    description: Served in fried rings, grilled or stuffed.
    usualIngredients: [gluten, molluscs]
  totani:
    target: totani
    english: flying squid
    description: A firmer squid, stewed or fried.
    usualIngredients: [gluten, molluscs, sulphites, alcohol]
  seppie:
    target: seppie
    english: cuttlefish
    description: Grilled, or stewed with peas or in their ink.
    usualIngredients: [molluscs, sulphites, alcohol]
  polpo:
    target: polpo
    english: octopus
    description: Boiled, grilled or stewed.
    usualIngredients: [molluscs]
  moscardini:
    target: moscardini
    english: baby octopus
    description: Small octopuses, usually stewed in tomato.
    usualIngredients: [molluscs, sulphites, alcohol]
  cozze:
    target: cozze
    english: mussels
    description: Steamed in their shells, often with wine.
    usualIngredients: [molluscs, sulphites, alcohol]
  vongole:
    target: vongole
    english: clams
    description: Small clams steamed with garlic and wine.
    usualIngredients: [molluscs, sulphites, alcohol]
  capesante:
    target: capesante
    english: scallops
    description: Usually baked in the shell with crumbs.
    usualIngredients: [gluten, molluscs, milk]
  ostriche:
    target: ostriche
    english: oysters
    description: Served raw in the shell.
    usualIngredients: [molluscs]
  gamberi:
    target: gamberi
    english: prawns
    description: Served grilled, fried or raw.
    usualIngredients: [gluten, crustaceans, sulphites]
  gamberoni:
    target: gamberoni
    english: king prawns
    description: Large prawns, usually grilled in the shell.
    usualIngredients: [crustaceans, sulphites]
  scampi:
    target: scampi
    english: langoustines
    description: Served whole, grilled, raw or in a sauce.
    usualIngredients: [crustaceans, sulphites]
  canocchie:
    target: canocchie
    english: mantis shrimps
    description: Sweet, flat crustaceans, usually boiled.
    usualIngredients: [crustaceans]
  aragosta:
    target: aragosta
    english: spiny lobster
    description: Boiled or grilled, and priced by weight.
    usualIngredients: [crustaceans]
  granseola:
    target: granseola
    english: spider crab
    description: Venetian dressed crab in its shell.
    usualIngredients: [crustaceans]
  moeche:
    target: moeche
    english: soft-shell crabs
    description: Small Venetian crabs, fried whole.
    usualIngredients: [gluten, crustaceans, egg]
  ricci_di_mare:
    target: ricci di mare
    english: sea urchins
    description: The orange roe, eaten raw or with pasta.
  frutti_di_mare:
    target: frutti di mare
    english: seafood
    description: Mixed shellfish such as mussels, clams, squid and prawns.
    usualIngredients: [crustaceans, molluscs]
Vegetables and sides:
  insalata_mista:
    target: insalata mista
    english: mixed salad
    description: Lettuce, tomato and carrot, which you dress yourself.
  insalata_verde:
    target: insalata verde
    english: green salad
    description: Plain salad leaves.
  insalatona:
    target: insalatona
    english: large salad
    description: A main-course salad, often with tuna, egg and mozzarella.
    usualIngredients: [egg, fish, milk]
  verdure_grigliate:
    target: verdure grigliate
    english: grilled vegetables
    description: Sliced courgette, aubergine and peppers with oil.
  patate_al_forno:
    target: patate al forno
    english: roast potatoes
    description: Potatoes roasted with rosemary.
  patatine_fritte:
    target: patatine fritte
    english: chips
    description: Fried potatoes, often cooked in oil shared with other food.
  pure:
    target: purè
    english: mashed potato
    description: Potato mashed with milk, butter and cheese.
    usualIngredients: [milk]
  parmigiana_di_melanzane:
    target: parmigiana di melanzane
    english: aubergine bake
    description: Fried aubergine layered with tomato and cheese.
    usualIngredients: [gluten, egg, milk]
  caponata:
    target: caponata
    english: sweet and sour aubergine
    description: Sicilian aubergine with celery, olives, capers and often nuts.
    usualIngredients: [tree_nuts, celery, sulphites]
  peperonata:
    target: peperonata
    english: stewed peppers
    description: Sweet peppers cooked with onion and tomato.
  carciofi_alla_romana:
    target: carciofi alla romana
    english: braised artichokes
    description: Whole artichokes cooked with mint and garlic.
    usualIngredients: [sulphites, alcohol]
  carciofi_alla_giudia:
    target: carciofi alla giudia
    english: fried artichokes
    description: Whole artichokes deep-fried until crisp.
  puntarelle:
    target: puntarelle
    english: chicory shoots
    description: Raw shoots in an anchovy and garlic dressing.
    usualIngredients: [fish, sulphites]
  cicoria_ripassata:
    target: cicoria ripassata
    english: sautéed chicory
    description: Bitter greens fried with garlic and chilli.
  friarielli:
    target: friarielli
    english: turnip tops
    description: Bitter Neapolitan greens fried with garlic.
  spinaci:
    target: spinaci
    english: spinach
    description: Boiled, then dressed with butter, or oil and lemon.
    usualIngredients: [milk]
  bietole:
    target: bietole
    english: chard
    description: Boiled greens with oil and lemon.
  fagiolini:
    target: fagiolini
    english: green beans
    description: Boiled and dressed with oil.
  fagioli_all_uccelletto:
    target: fagioli all’uccelletto
    english: beans in tomato
    description: Tuscan white beans with sage and tomato.
  finocchi:
    target: finocchi
    english: fennel
    description: Sliced raw, or baked with béchamel and cheese.
    usualIngredients: [gluten, milk]
  radicchio:
    target: radicchio
    english: red chicory
    description: A bitter red leaf, raw or grilled.
  rucola:
    target: rucola
    english: rocket
    description: A peppery salad leaf.
  porcini:
    target: porcini
    english: ceps
    description: Meaty wild mushrooms, grilled or sautéed.
  tartufo:
    target: tartufo
    english: truffle
    description: A costly fungus shaved over dishes, and also the name of an ice cream.
  zucchine_alla_scapece:
    target: zucchine alla scapece
    english: marinated courgettes
    description: Fried courgettes with vinegar and mint.
    usualIngredients: [sulphites]
  crauti:
    target: crauti
    english: sauerkraut
    description: Fermented cabbage, often cooked with bacon.
    usualIngredients: [sulphites, meat, pork, alcohol]
  sottaceti:
    target: sottaceti
    english: pickles
    description: Mixed vegetables in vinegar.
    usualIngredients: [celery, sulphites]
Pizza and street food:
  margherita:
    target: margherita
    english: margherita pizza
    description: Pizza with tomato, mozzarella and basil.
    usualIngredients: [gluten, milk]
  marinara:
    target: marinara
    english: marinara pizza
    description: Pizza with tomato, garlic and oregano, and in some places anchovies.
    usualIngredients: [gluten, fish]
  diavola:
    target: diavola
    english: spicy salami pizza
    description: Pizza with tomato, mozzarella and hot salami.
    usualIngredients: [gluten, milk, meat, pork]
  capricciosa:
    target: capricciosa
    english: capricciosa pizza
    description: Pizza with ham, mushrooms, artichokes, olives and sometimes egg.
    usualIngredients: [gluten, egg, milk, meat, pork]
  quattro_stagioni:
    target: quattro stagioni
    english: four seasons pizza
    description: Pizza with ham, mushrooms, artichokes and olives in quarters.
    usualIngredients: [gluten, milk, meat, pork]
  quattro_formaggi:
    target: quattro formaggi
    english: four-cheese pizza
    description: Pizza with mozzarella, Gorgonzola and two other cheeses.
    usualIngredients: [gluten, egg, milk]
  pizza_napoli:
    target: pizza Napoli
    english: anchovy pizza
    description: Pizza with tomato, mozzarella and anchovies.
    usualIngredients: [gluten, fish, milk]
  ortolana:
    target: ortolana
    english: vegetable pizza
    description: Pizza with mozzarella and grilled vegetables.
    usualIngredients: [gluten, milk]
  boscaiola:
    target: boscaiola
    english: mushroom and sausage pizza
    description: Pizza with mozzarella, mushrooms and sausage.
    usualIngredients: [gluten, milk, meat, pork]
  pizza_bianca:
    target: pizza bianca
    english: white pizza
    description: Pizza with no tomato, or in Rome a plain flatbread.
    usualIngredients: [gluten, milk]
  pizza_al_taglio:
    target: pizza al taglio
    english: pizza by the slice
    description: Tray-baked pizza cut to size and sold by weight.
    usualIngredients: [gluten, milk]
  pizza_fritta:
    target: pizza fritta
    english: fried pizza
    description: Fried dough filled with ricotta and pork scratchings.
    usualIngredients: [gluten, milk, meat, pork]
  calzone:
    target: calzone
    english: folded pizza
    description: Pizza folded over ham and cheese.
    usualIngredients: [gluten, milk, meat, pork]
  panzerotto:
    target: panzerotto
    english: fried turnover
    description: Fried dough filled with tomato and mozzarella.
    usualIngredients: [gluten, milk]
  pinsa:
    target: pinsa
    english: pinsa
    description: An oval Roman pizza of wheat, rice and soya flour.
    usualIngredients: [gluten, soy, milk]
  focaccia:
    target: focaccia
    english: focaccia
    description: Oily flatbread, sometimes made with lard.
    usualIngredients: [gluten, meat, pork]
  focaccia_di_recco:
    target: focaccia di Recco
    english: cheese focaccia
    description: Two thin sheets of dough around melted cheese.
    usualIngredients: [gluten, milk]
  schiacciata:
    target: schiacciata
    english: Tuscan flatbread
    description: Salted flatbread, often filled with cured meats.
    usualIngredients: [gluten, meat, pork]
  farinata:
    target: farinata
    english: chickpea pancake
    description: A thin baked slab of chickpea flour and oil.
  panelle:
    target: panelle
    english: chickpea fritters
    description: Palermo fritters, usually served in a sesame roll.
    usualIngredients: [gluten, sesame]
  sfincione:
    target: sfincione
    english: Palermo pizza
    description: Thick pizza with onion, anchovy, cheese and crumbs.
    usualIngredients: [gluten, fish, milk]
  arancini:
    target: arancini
    english: fried rice balls
    description: Breaded rice filled with meat sauce, or ham and cheese.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  suppli:
    target: supplì
    english: rice croquette
    description: Roman fried rice with meat sauce and mozzarella.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, offal, alcohol]
  crocche:
    target: crocchè
    english: potato croquette
    description: Fried mashed potato with cheese, sometimes with ham.
    usualIngredients: [gluten, egg, milk, meat, pork]
  piadina:
    target: piadina
    english: flatbread wrap
    description: Romagna flatbread made with lard and folded over a filling.
    usualIngredients: [gluten, milk, meat, pork]
  tigelle:
    target: tigelle
    english: small flatbreads
    description: Warm discs of bread to fill with cured meats.
    usualIngredients: [gluten, milk, meat, pork]
  gnocco_fritto:
    target: gnocco fritto
    english: fried dough
    description: Puffs of dough fried in lard and eaten with cured meats.
    usualIngredients: [gluten, milk, meat, pork]
  tramezzino:
    target: tramezzino
    english: soft sandwich
    description: A crustless triangle with mayonnaise, and often ham or tuna.
    usualIngredients: [gluten, egg, fish, milk, mustard, meat, pork]
  panino:
    target: panino
    english: filled roll
    description: A roll, most often with cured meat and cheese.
    usualIngredients: [gluten, milk, meat, pork]
  toast:
    target: toast
    english: toastie
    description: A toasted ham and cheese sandwich.
    usualIngredients: [gluten, milk, meat, pork]
  pane_con_la_milza:
    target: pane con la milza
    english: spleen roll
    description: A Palermo sesame roll of spleen and lung fried in lard.
    usualIngredients: [gluten, milk, sesame, meat, pork, offal]
  torta_pasqualina:
    target: torta pasqualina
    english: chard pie
    description: A Ligurian pie of greens, ricotta and whole eggs.
    usualIngredients: [gluten, egg, milk]
  grissini:
    target: grissini
    english: breadsticks
    description: Thin crisp sticks, sometimes with lard or sesame.
    usualIngredients: [gluten, sesame, meat, pork]
  taralli:
    target: taralli
    english: savoury ring biscuits
    description: Crisp rings made with wine, or in Naples with lard and almonds.
    usualIngredients: [gluten, tree_nuts, sulphites, meat, pork, alcohol]
Cheese and cured meats:
  prosciutto_crudo:
    target: prosciutto crudo
    english: cured ham
    description: Air-dried raw ham in thin slices.
    usualIngredients: [meat, pork]
  prosciutto_cotto:
    target: prosciutto cotto
    english: cooked ham
    description: Mild pink ham.
    usualIngredients: [meat, pork]
  speck:
    target: speck
    english: smoked ham
    description: Lightly smoked raw ham from the Alps.
    usualIngredients: [meat, pork]
  culatello:
    target: culatello
    english: culatello
    description: The prized heart of a cured ham.
    usualIngredients: [sulphites, meat, pork, alcohol]
  salame:
    target: salame
    english: salami
    description: Cured pork sausage, sometimes made with milk powder.
    usualIngredients: [milk, sulphites, meat, pork, alcohol]
  finocchiona:
    target: finocchiona
    english: fennel salami
    description: Soft Tuscan salami with fennel seeds.
    usualIngredients: [sulphites, meat, pork, alcohol]
  soppressata:
    target: soppressata
    english: pressed salami
    description: A coarse southern salami, or in Tuscany a brawn.
    usualIngredients: [meat, pork, offal]
  mortadella:
    target: mortadella
    english: mortadella
    description: A large cooked pork sausage, often with pistachios.
    usualIngredients: [tree_nuts, meat, pork, offal]
  coppa:
    target: coppa
    english: cured pork neck
    description: Marbled cured pork, also called capocollo.
    usualIngredients: [sulphites, meat, pork, alcohol]
  pancetta:
    target: pancetta
    english: cured pork belly
    description: Italian bacon, sliced or diced.
    usualIngredients: [meat, pork]
  guanciale:
    target: guanciale
    english: cured pork cheek
    description: The fatty bacon used in Roman pasta.
    usualIngredients: [meat, pork]
  lardo:
    target: lardo
    english: cured pork fat
    description: Thin slices of back fat with herbs.
    usualIngredients: [meat, pork]
  nduja:
    target: nduja
    english: spicy spreadable salami
    description: A very hot, soft Calabrian sausage.
    usualIngredients: [meat, pork]
  bresaola:
    target: bresaola
    english: cured beef
    description: Lean air-dried beef in thin slices.
    usualIngredients: [meat]
  mozzarella_di_bufala:
    target: mozzarella di bufala
    english: buffalo mozzarella
    description: Soft fresh cheese of buffalo milk.
    usualIngredients: [milk]
  fiordilatte:
    target: fiordilatte
    english: cow’s milk mozzarella
    description: A mild fresh cheese, and also a plain milk ice cream.
    usualIngredients: [milk]
  burrata:
    target: burrata
    english: burrata
    description: A pouch of mozzarella filled with cream and curds.
    usualIngredients: [milk]
  ricotta:
    target: ricotta
    english: ricotta
    description: Soft, mild whey cheese.
    usualIngredients: [milk]
  stracchino:
    target: stracchino
    english: stracchino
    description: A soft, spreadable fresh cheese.
    usualIngredients: [milk]
  parmigiano:
    target: parmigiano
    english: Parmesan
    description: Hard aged cheese made with animal rennet.
    usualIngredients: [milk]
  grana_padano:
    target: grana padano
    english: Grana Padano
    description: Hard aged cheese, usually made with an egg preservative.
    usualIngredients: [egg, milk]
  pecorino:
    target: pecorino
    english: pecorino
    description: Sheep’s cheese, from mild to very salty.
    usualIngredients: [milk]
  gorgonzola:
    target: gorgonzola
    english: Gorgonzola
    description: Blue cheese, either creamy or sharp.
    usualIngredients: [milk]
  taleggio:
    target: taleggio
    english: Taleggio
    description: A soft cheese with a pungent rind.
    usualIngredients: [milk]
  fontina:
    target: fontina
    english: Fontina
    description: An Alpine cheese that melts well.
    usualIngredients: [milk]
  provolone:
    target: provolone
    english: provolone
    description: A firm cheese, mild or sharp.
    usualIngredients: [milk]
  scamorza:
    target: scamorza
    english: scamorza
    description: A firm cheese, often smoked and grilled.
    usualIngredients: [milk]
  caciocavallo:
    target: caciocavallo
    english: caciocavallo
    description: A firm, pear-shaped southern cheese.
    usualIngredients: [milk]
  caprino:
    target: caprino
    english: goat’s cheese
    description: A small soft cheese, sometimes of cow’s milk.
    usualIngredients: [milk]
  formaggella:
    target: formaggella
    english: formaggella
    description: A small, mild cheese from Ticino and Lombardy.
    usualIngredients: [milk]
  fonduta:
    target: fonduta
    english: cheese fondue
    description: Fontina melted with milk and egg yolks.
    usualIngredients: [gluten, egg, milk]
  frico:
    target: frico
    english: cheese and potato cake
    description: A fried cheese pancake from Friuli.
    usualIngredients: [milk]
Desserts:
  tiramisu:
    target: tiramisù
    english: tiramisu
    description: Coffee-soaked sponge with mascarpone, raw egg and often Marsala.
    usualIngredients: [gluten, egg, milk, sulphites, alcohol]
  panna_cotta:
    target: panna cotta
    english: panna cotta
    description: Cream set with gelatine, with a fruit or caramel sauce.
    usualIngredients: [milk, meat, pork]
  gelato:
    target: gelato
    english: ice cream
    description: Soft ice cream, with scoops often shared between flavours.
    usualIngredients: [egg, milk, tree_nuts]
  sorbetto:
    target: sorbetto
    english: sorbet
    description: Fruit ice, sometimes made with egg white, milk or sparkling wine.
    usualIngredients: [egg, milk, sulphites, alcohol]
  granita:
    target: granita
    english: granita
    description: Slushy ice flavoured with lemon, coffee or almond.
    usualIngredients: [tree_nuts]
  semifreddo:
    target: semifreddo
    english: parfait
    description: A soft frozen mousse, often with nuts.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  affogato:
    target: affogato
    english: ice cream with espresso
    description: Ice cream with hot coffee poured over it.
    usualIngredients: [egg, milk]
  zabaione:
    target: zabaione
    english: zabaglione
    description: Egg yolks whisked with sugar and Marsala.
    usualIngredients: [egg, sulphites, alcohol]
  zuppa_inglese:
    target: zuppa inglese
    english: trifle
    description: Liqueur-soaked sponge layered with custard.
    usualIngredients: [gluten, egg, milk, alcohol]
  cannolo:
    target: cannolo
    english: cannolo
    description: A fried pastry tube made with lard and filled with sweet ricotta.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, meat, pork, alcohol]
  cassata:
    target: cassata
    english: cassata
    description: Sicilian ricotta cake with marzipan and candied fruit.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, alcohol]
  baba:
    target: babà
    english: rum baba
    description: A yeast cake soaked in rum syrup.
    usualIngredients: [gluten, egg, milk, alcohol]
  sfogliatella:
    target: sfogliatella
    english: sfogliatella
    description: A Neapolitan pastry made with lard and filled with ricotta.
    usualIngredients: [gluten, egg, milk, meat, pork]
  pastiera:
    target: pastiera
    english: ricotta and wheat tart
    description: A Neapolitan tart scented with orange blossom.
    usualIngredients: [gluten, egg, milk, meat, pork]
  torta_caprese:
    target: torta caprese
    english: chocolate almond cake
    description: A dense cake of chocolate and ground almonds.
    usualIngredients: [egg, soy, milk, tree_nuts]
  delizia_al_limone:
    target: delizia al limone
    english: lemon sponge dome
    description: Sponge with lemon cream and limoncello.
    usualIngredients: [gluten, egg, milk, alcohol]
  torta_della_nonna:
    target: torta della nonna
    english: custard tart
    description: A custard tart topped with pine nuts and almonds.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  torta_di_mele:
    target: torta di mele
    english: apple cake
    description: Soft sponge with sliced apple.
    usualIngredients: [gluten, egg, milk]
  torta_di_pane:
    target: torta di pane
    english: bread cake
    description: A Ticinese cake of stale bread, cocoa, raisins and amaretti.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, alcohol]
  crostata:
    target: crostata
    english: jam tart
    description: Shortcrust pastry with jam or fruit.
    usualIngredients: [gluten, egg, milk]
  millefoglie:
    target: millefoglie
    english: millefeuille
    description: Puff pastry layered with custard.
    usualIngredients: [gluten, egg, milk]
  strudel:
    target: strudel
    english: apple strudel
    description: Pastry rolled around apple, raisins and pine nuts.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, alcohol]
  bonet:
    target: bonet
    english: chocolate custard
    description: A Piedmontese baked custard with amaretti and rum.
    usualIngredients: [gluten, egg, milk, tree_nuts, alcohol]
  cantucci:
    target: cantucci
    english: almond biscuits
    description: Hard Tuscan biscuits to dip in sweet wine.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  amaretti:
    target: amaretti
    english: macaroons
    description: Biscuits of almond or apricot kernel and egg white.
    usualIngredients: [egg, tree_nuts]
  panforte:
    target: panforte
    english: panforte
    description: A dense Sienese cake of nuts, honey and candied fruit.
    usualIngredients: [gluten, tree_nuts, sulphites]
  panettone:
    target: panettone
    english: panettone
    description: A tall Christmas bread with raisins and candied peel.
    usualIngredients: [gluten, egg, milk, sulphites]
  pandoro:
    target: pandoro
    english: pandoro
    description: A soft, star-shaped Christmas cake.
    usualIngredients: [gluten, egg, milk]
  torrone:
    target: torrone
    english: nougat
    description: Honey and egg white with nuts, between wafers.
    usualIngredients: [gluten, egg, tree_nuts]
  gianduia:
    target: gianduia
    english: hazelnut chocolate
    description: Chocolate blended with hazelnut paste.
    usualIngredients: [soy, milk, tree_nuts]
  cornetto:
    target: cornetto
    english: croissant
    description: A sweet breakfast pastry, sometimes made with lard, and called a brioche in the north.
    usualIngredients: [gluten, egg, milk, meat, pork]
  bombolone:
    target: bombolone
    english: doughnut
    description: A fried bun filled with custard or jam, sometimes made with lard.
    usualIngredients: [gluten, egg, milk, meat, pork]
  maritozzo:
    target: maritozzo
    english: cream bun
    description: A soft Roman bun filled with whipped cream.
    usualIngredients: [gluten, egg, milk]
  bigne:
    target: bignè
    english: choux bun
    description: A small puff filled with custard.
    usualIngredients: [gluten, egg, milk]
  zeppole:
    target: zeppole
    english: zeppole
    description: Fried or baked pastry rings with custard, sometimes made with lard.
    usualIngredients: [gluten, egg, milk, meat, pork]
  pasticciotto:
    target: pasticciotto
    english: custard pie
    description: A small Apulian pastry made with lard.
    usualIngredients: [gluten, egg, milk, meat, pork]
  seadas:
    target: seadas
    english: cheese fritter with honey
    description: A Sardinian fried pastry made with lard.
    usualIngredients: [gluten, milk, meat, pork]
  castagnaccio:
    target: castagnaccio
    english: chestnut cake
    description: A flat chestnut flour cake with pine nuts, walnuts and raisins.
    usualIngredients: [tree_nuts, sulphites]
  macedonia:
    target: macedonia
    english: fruit salad
    description: Chopped fresh fruit with sugar and lemon.
  frutti_di_bosco:
    target: frutti di bosco
    english: berries
    description: Mixed raspberries, blackberries and bilberries.
Drinks:
  caffe:
    target: caffè
    english: espresso
    description: A small, strong black coffee.
  caffe_macchiato:
    target: caffè macchiato
    english: espresso with milk
    description: An espresso with a dash of milk.
    usualIngredients: [milk]
  caffe_lungo:
    target: caffè lungo
    english: long espresso
    description: An espresso with a little more water.
  caffe_ristretto:
    target: caffè ristretto
    english: short espresso
    description: A very small, concentrated espresso.
  caffe_corretto:
    target: caffè corretto
    english: espresso with spirits
    description: An espresso with a dash of grappa or sambuca.
    usualIngredients: [alcohol]
  caffe_d_orzo:
    target: caffè d’orzo
    english: barley coffee
    description: A hot drink of roasted barley.
    usualIngredients: [gluten]
  caffe_shakerato:
    target: caffè shakerato
    english: shaken iced coffee
    description: Espresso shaken with ice and sugar.
  cappuccino:
    target: cappuccino
    english: cappuccino
    description: Espresso with frothed milk, usually drunk in the morning.
    usualIngredients: [milk]
  latte_macchiato:
    target: latte macchiato
    english: milk with espresso
    description: A glass of hot milk with a shot of coffee.
    usualIngredients: [milk]
  marocchino:
    target: marocchino
    english: espresso with cocoa
    description: A small glass of espresso, cocoa and milk foam.
    usualIngredients: [soy, milk]
  bicerin:
    target: bicerin
    english: bicerin
    description: Turin’s layered coffee, chocolate and cream.
    usualIngredients: [soy, milk]
  cioccolata_calda:
    target: cioccolata calda
    english: hot chocolate
    description: Thick, almost spoonable chocolate.
    usualIngredients: [soy, milk]
  camomilla:
    target: camomilla
    english: camomile tea
    description: A mild herbal infusion.
  spremuta:
    target: spremuta
    english: fresh juice
    description: Freshly squeezed orange or grapefruit.
  latte_di_mandorla:
    target: latte di mandorla
    english: almond milk
    description: A sweet, cold almond drink.
    usualIngredients: [tree_nuts]
  chinotto:
    target: chinotto
    english: bitter orange soda
    description: A dark, bittersweet fizzy drink.
  gazzosa:
    target: gazzosa
    english: lemonade
    description: A clear, sweet fizzy drink.
  aranciata:
    target: aranciata
    english: orangeade
    description: A fizzy orange drink.
  acqua_naturale:
    target: acqua naturale
    english: still water
    description: Bottled mineral water.
  acqua_frizzante:
    target: acqua frizzante
    english: sparkling water
    description: Fizzy mineral water, also called gassata.
  birra_alla_spina:
    target: birra alla spina
    english: draught beer
    description: Served as a piccola or a larger media.
    usualIngredients: [gluten, alcohol]
  vino_della_casa:
    target: vino della casa
    english: house wine
    description: Served by the glass or in a jug.
    usualIngredients: [sulphites, alcohol]
  vino_rosso:
    target: vino rosso
    english: red wine
    description: Sold by the glass, jug or bottle.
    usualIngredients: [sulphites, alcohol]
  vino_bianco:
    target: vino bianco
    english: white wine
    description: Usually dry and served chilled.
    usualIngredients: [sulphites, alcohol]
  vino_rosato:
    target: vino rosato
    english: rosé wine
    description: Pink wine, usually dry.
    usualIngredients: [sulphites, alcohol]
  prosecco:
    target: prosecco
    english: prosecco
    description: A light sparkling white wine.
    usualIngredients: [sulphites, alcohol]
  spumante:
    target: spumante
    english: sparkling wine
    description: Dry if marked brut, sweet if marked dolce.
    usualIngredients: [sulphites, alcohol]
  lambrusco:
    target: lambrusco
    english: Lambrusco
    description: A fizzy red wine from Emilia.
    usualIngredients: [sulphites, alcohol]
  passito:
    target: passito
    english: dessert wine
    description: Sweet wine made from dried grapes.
    usualIngredients: [sulphites, alcohol]
  vin_santo:
    target: vin santo
    english: vin santo
    description: An amber Tuscan dessert wine.
    usualIngredients: [sulphites, alcohol]
  spritz:
    target: spritz
    english: spritz
    description: Prosecco with a bitter aperitif and soda.
    usualIngredients: [sulphites, alcohol]
  negroni:
    target: negroni
    english: Negroni
    description: A strong mix of gin, vermouth and Campari.
    usualIngredients: [sulphites, alcohol]
  amaro:
    target: amaro
    english: herbal liqueur
    description: A bittersweet drink taken after a meal.
    usualIngredients: [alcohol]
  grappa:
    target: grappa
    english: grappa
    description: A strong spirit distilled from grape skins.
    usualIngredients: [alcohol]
  limoncello:
    target: limoncello
    english: lemon liqueur
    description: A sweet, strong liqueur served ice-cold.
    usualIngredients: [alcohol]
  sambuca:
    target: sambuca
    english: sambuca
    description: A sweet aniseed liqueur.
    usualIngredients: [alcohol]
  nocino:
    target: nocino
    english: walnut liqueur
    description: A dark liqueur of green walnuts.
    usualIngredients: [tree_nuts, alcohol]
Cooking terms:
  antipasti:
    target: antipasti
    english: starters
    description: The dishes that come before the pasta.
  primi:
    target: primi
    english: first courses
    description: Pasta, rice and soup.
  secondi:
    target: secondi
    english: main courses
    description: Meat or fish, usually served on its own.
  contorni:
    target: contorni
    english: side dishes
    description: Vegetables and salads, ordered separately.
  dolci:
    target: dolci
    english: desserts
    description: Cakes and puddings.
  coperto:
    target: coperto
    english: cover charge
    description: A fixed charge for each person at the table.
  piatto_del_giorno:
    target: piatto del giorno
    english: dish of the day
    description: Today’s special.
  secondo_quantita:
    target: secondo quantità
    english: priced by quantity
    description: The price depends on the weight, so ask first.
  surgelato:
    target: surgelato
    english: frozen
    description: Made from frozen produce, usually marked with an asterisk.
  fatto_in_casa:
    target: fatto in casa
    english: home-made
    description: Made on the premises.
  al_forno:
    target: al forno
    english: baked
    description: Cooked in the oven.
  alla_griglia:
    target: alla griglia
    english: grilled
    description: Cooked on a grill, also written ai ferri.
  alla_brace:
    target: alla brace
    english: chargrilled
    description: Cooked over embers.
  fritto:
    target: fritto
    english: fried
    description: Deep-fried, usually in flour or batter.
    usualIngredients: [gluten]
  impanato:
    target: impanato
    english: breaded
    description: Coated in egg and breadcrumbs.
    usualIngredients: [gluten, egg]
  in_pastella:
    target: in pastella
    english: battered
    description: Dipped in batter and fried.
    usualIngredients: [gluten, egg]
  gratinato:
    target: gratinato
    english: au gratin
    description: Browned under crumbs or cheese.
    usualIngredients: [gluten, milk]
  al_vapore:
    target: al vapore
    english: steamed
    description: Cooked over boiling water.
  lesso:
    target: lesso
    english: boiled
    description: Simmered in water or stock.
  in_umido:
    target: in umido
    english: stewed
    description: Cooked slowly in a sauce, usually tomato.
    usualIngredients: [celery, sulphites, alcohol]
  al_cartoccio:
    target: al cartoccio
    english: baked in a parcel
    description: Cooked in paper or foil.
  all_acqua_pazza:
    target: all’acqua pazza
    english: poached with tomato
    description: Fish cooked in water, wine and tomatoes.
    usualIngredients: [fish, sulphites, alcohol]
  trifolato:
    target: trifolato
    english: sautéed with garlic
    description: Sliced and fried with garlic and parsley.
  mantecato:
    target: mantecato
    english: creamed
    description: Beaten until creamy, usually with butter and cheese.
    usualIngredients: [milk]
  ripieno:
    target: ripieno
    english: stuffed
    description: Filled, often with crumbs, egg and cheese.
    usualIngredients: [gluten, egg, milk]
  affumicato:
    target: affumicato
    english: smoked
    description: Cured over smoke.
  crudo:
    target: crudo
    english: raw
    description: Uncooked, and also short for cured ham.
  stagionato:
    target: stagionato
    english: aged
    description: Matured, of cheese or cured meat.
  piccante:
    target: piccante
    english: spicy
    description: Hot with chilli, or of cheese, sharp.
  in_agrodolce:
    target: in agrodolce
    english: sweet and sour
    description: Cooked with vinegar and sugar.
    usualIngredients: [sulphites]
  sott_olio:
    target: sott’olio
    english: in oil
    description: Preserved in oil, often after pickling.
    usualIngredients: [sulphites]
  al_sangue:
    target: al sangue
    english: rare
    description: Red in the middle.
  ben_cotto:
    target: ben cotto
    english: well done
    description: Cooked right through.
  al_dente:
    target: al dente
    english: firm to the bite
    description: How pasta and rice are normally served.
  burro_e_salvia:
    target: burro e salvia
    english: butter and sage
    description: Dressed with melted butter and sage leaves.
    usualIngredients: [milk]
  ragu:
    target: ragù
    english: meat sauce
    description: Meat cooked slowly with vegetables, wine and tomato.
    usualIngredients: [milk, celery, sulphites, meat, pork, alcohol]
  besciamella:
    target: besciamella
    english: béchamel
    description: A white sauce of milk, butter and flour.
    usualIngredients: [gluten, milk]
  salsa_verde:
    target: salsa verde
    english: green sauce
    description: Parsley sauce with anchovy, capers, bread and egg.
    usualIngredients: [gluten, egg, fish, sulphites]
  mostarda:
    target: mostarda
    english: mustard fruits
    description: Candied fruit in a hot mustard syrup.
    usualIngredients: [mustard, sulphites]
