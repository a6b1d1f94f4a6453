Starters:
  soupe_a_l_oignon:
    target: soupe à l’oignon
    pronunciation: soop ah loh-nyohn
    english: onion soup
    description: Onions in beef stock, baked under bread and melted cheese.
    usualIngredients: [gluten, milk, celery, sulphites, meat, alcohol]
  veloute:
    target: velouté
    pronunciation: vuh-loo-tay
    english: cream soup
    description: A smooth soup, usually of one vegetable with cream and stock.
    usualIngredients: [gluten, milk, celery, meat]
  potage:
    target: potage
    pronunciation: poh-tahzh
    english: vegetable soup
    description: A blended vegetable soup, often made with chicken stock.
    usualIngredients: [milk, celery, meat]
  soupe_de_poisson:
    target: soupe de poisson
    pronunciation: soop duh pwah-sohn
    english: fish soup
    description: A blended fish soup served with croutons, garlic mayonnaise and cheese.
    usualIngredients: [gluten, crustaceans, egg, fish, milk, celery, mustard, sulphites, alcohol]
  bisque:
    target: bisque
    pronunciation: beesk
    english: shellfish soup
    description: A creamy soup made from lobster or crab shells with brandy.
    usualIngredients: [gluten, crustaceans, fish, milk, celery, sulphites, alcohol]
  soupe_au_pistou:
    target: soupe au pistou
    pronunciation: soop oh pees-too
    english: pistou soup
    description: A Provençal bean and pasta soup with basil, garlic and cheese.
    usualIngredients: [gluten, milk, celery]
  garbure:
    target: garbure
    pronunciation: gahr-bewr
    english: cabbage and duck soup
    description: A thick south-western soup of cabbage, beans, ham and duck.
    usualIngredients: [celery, meat, pork]
  escargots:
    target: escargots
    pronunciation: ehs-kahr-goh
    english: snails
    description: Snails baked in their shells with garlic and parsley butter.
    usualIngredients: [molluscs, milk, celery, sulphites, alcohol]
  cuisses_de_grenouille:
    target: cuisses de grenouille
    pronunciation: kwees duh gruh-nooy
    english: frogs’ legs
    description: Frogs’ legs floured and fried in garlic butter.
    usualIngredients: [gluten, milk, meat]
  foie_gras:
    target: foie gras
    pronunciation: fwah grah
    english: fattened liver
    description: Rich duck or goose liver, served cold with toast or fried.
    usualIngredients: [gluten, sulphites, meat, offal, alcohol]
  pate_de_campagne:
    target: pâté de campagne
    pronunciation: pah-tay duh kahn-pahny
    english: country pâté
    description: A coarse cold pâté of pork and liver.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork, offal, alcohol]
  terrine:
    target: terrine
    pronunciation: teh-reen
    english: terrine
    description: A cold slice of minced meat baked in a dish, usually with pork and liver.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork, offal, alcohol]
  pate_en_croute:
    target: pâté en croûte
    pronunciation: pah-tay ahn kroot
    english: pâté in pastry
    description: A cold slice of meat pâté and jelly in a pastry case.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, meat, pork, offal, alcohol]
  rillettes:
    target: rillettes
    pronunciation: ree-yeht
    english: potted meat
    description: Pork or duck cooked in fat and shredded into a spread.
    usualIngredients: [meat, pork]
  assiette_de_charcuterie:
    target: assiette de charcuterie
    pronunciation: ah-syeht duh shahr-kew-tree
    english: cold meats
    description: A plate of cured ham, sausage and pâté.
    usualIngredients: [milk, meat, pork, offal]
  saucisson:
    target: saucisson
    pronunciation: soh-see-sohn
    english: cured sausage
    description: Slices of dry-cured pork sausage.
    usualIngredients: [milk, meat, pork]
  jambon_cru:
    target: jambon cru
    pronunciation: zhahn-bohn krew
    english: cured ham
    description: Thin slices of air-dried raw ham.
    usualIngredients: [meat, pork]
  jambon_blanc:
    target: jambon blanc
    pronunciation: zhahn-bohn blahn
    english: cooked ham
    description: Slices of plain cooked ham.
    usualIngredients: [meat, pork]
  jambon_persille:
    target: jambon persillé
    pronunciation: zhahn-bohn pehr-see-yay
    english: parsleyed ham
    description: Burgundy ham set in white wine and parsley jelly.
    usualIngredients: [celery, sulphites, meat, pork, alcohol]
  fromage_de_tete:
    target: fromage de tête
    pronunciation: froh-mahzh duh teht
    english: brawn
    description: Pieces of pig’s head set in jelly, with no cheese despite the name.
    usualIngredients: [celery, sulphites, meat, pork, offal, alcohol]
  os_a_moelle:
    target: os à moelle
    pronunciation: os ah mwahl
    english: marrow bone
    description: Roasted beef bone, whose marrow is spread on toast.
    usualIngredients: [gluten, meat, offal]
  oeuf_mayonnaise:
    target: œuf mayonnaise
    pronunciation: uhf mah-yoh-nehz
    english: egg mayonnaise
    description: Hard-boiled egg under mustardy mayonnaise.
    usualIngredients: [egg, mustard, sulphites]
  oeufs_en_meurette:
    target: œufs en meurette
    pronunciation: uh ahn muh-reht
    english: eggs in red wine
    description: Poached eggs in red wine sauce with bacon and croutons.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, pork, alcohol]
  oeuf_cocotte:
    target: œuf cocotte
    pronunciation: uhf koh-kot
    english: baked egg
    description: An egg baked with cream in a small pot, served with toast.
    usualIngredients: [gluten, egg, milk]
  poireaux_vinaigrette:
    target: poireaux vinaigrette
    pronunciation: pwah-roh vee-neh-greht
    english: leeks in dressing
    description: Cold cooked leeks in mustard dressing, often with chopped egg.
    usualIngredients: [egg, mustard, sulphites]
  celeri_remoulade:
    target: céleri rémoulade
    pronunciation: sehl-ree ray-moo-lahd
    english: celeriac in mayonnaise
    description: Shredded raw celeriac in mustard mayonnaise.
    usualIngredients: [egg, celery, mustard, sulphites]
  crudites:
    target: crudités
    pronunciation: krew-dee-tay
    english: raw vegetables
    description: Grated and sliced raw vegetables with dressing.
    usualIngredients: [celery, mustard, sulphites]
  salade_nicoise:
    target: salade niçoise
    pronunciation: sah-lahd nee-swahz
    english: Niçoise salad
    description: Tomatoes, egg, olives and raw vegetables with tuna or anchovies.
    usualIngredients: [egg, fish, celery]
  salade_lyonnaise:
    target: salade lyonnaise
    pronunciation: sah-lahd lyoh-nehz
    english: Lyon salad
    description: Bitter leaves with bacon, croutons and a poached egg.
    usualIngredients: [gluten, egg, mustard, sulphites, meat, pork]
  salade_de_chevre_chaud:
    target: salade de chèvre chaud
    pronunciation: sah-lahd duh shehvr shoh
    english: warm goat’s cheese salad
    description: Leaves topped with grilled goat’s cheese on toast, often with walnuts and bacon.
    usualIngredients: [gluten, milk, tree_nuts, mustard, sulphites, meat, pork]
  salade_landaise:
    target: salade landaise
    pronunciation: sah-lahd lahn-dehz
    english: Landes salad
    description: Leaves with duck gizzards, smoked duck and often foie gras.
    usualIngredients: [gluten, tree_nuts, mustard, sulphites, meat, pork, offal]
  salade_de_gesiers:
    target: salade de gésiers
    pronunciation: sah-lahd duh zhay-zyay
    english: gizzard salad
    description: Leaves with warm slow-cooked duck gizzards.
    usualIngredients: [gluten, tree_nuts, mustard, sulphites, meat, pork, offal]
  salade_composee:
    target: salade composée
    pronunciation: sah-lahd kohn-poh-zay
    english: mixed salad
    description: A large salad whose toppings often include ham, egg and cheese.
    usualIngredients: [egg, milk, mustard, sulphites, meat, pork]
  salade_verte:
    target: salade verte
    pronunciation: sah-lahd vehrt
    english: green salad
    description: Lettuce in mustard dressing.
    usualIngredients: [mustard, sulphites]
  tapenade:
    target: tapenade
    pronunciation: tahp-nahd
    english: olive paste
    description: A spread of olives, capers and anchovies.
    usualIngredients: [fish]
  anchoiade:
    target: anchoïade
    pronunciation: ahn-shoh-yahd
    english: anchovy dip
    description: Anchovies pounded with garlic and oil, served with raw vegetables.
    usualIngredients: [fish, celery, sulphites]
  gougeres:
    target: gougères
    pronunciation: goo-zhehr
    english: cheese puffs
    description: Small choux buns flavoured with cheese.
    usualIngredients: [gluten, egg, milk]
  souffle_au_fromage:
    target: soufflé au fromage
    pronunciation: soo-flay oh froh-mahzh
    english: cheese soufflé
    description: A hot risen dish of eggs, white sauce and cheese.
    usualIngredients: [gluten, egg, milk, mustard]
  amuse_bouche:
    target: amuse-bouche
    pronunciation: ah-mewz boosh
    english: appetiser
    description: A small bite chosen by the chef, so ask what is in it.
  harengs_pommes_a_l_huile:
    target: harengs pommes à l’huile
    pronunciation: ah-rahn pom ah lweel
    english: herring and potatoes
    description: Smoked herring in oil with warm potato salad.
    usualIngredients: [fish, mustard, sulphites]
Meat:
  steak_frites:
    target: steak frites
    pronunciation: stehk freet
    english: steak and chips
    description: A fried beef steak with chips, often with butter or a sauce.
    usualIngredients: [milk, meat]
  entrecote:
    target: entrecôte
    pronunciation: ahn-truh-koht
    english: rib steak
    description: A marbled boneless beef steak, often served with butter.
    usualIngredients: [milk, meat]
  faux_filet:
    target: faux-filet
    pronunciation: foh fee-leh
    english: sirloin steak
    description: A beef steak with a rim of fat.
    usualIngredients: [milk, meat]
  filet_de_boeuf:
    target: filet de bœuf
    pronunciation: fee-leh duh buhf
    english: beef fillet
    description: The tenderest lean beef steak.
    usualIngredients: [milk, meat]
  bavette:
    target: bavette
    pronunciation: bah-veht
    english: flank steak
    description: A coarse-grained beef steak, served rare with shallots.
    usualIngredients: [milk, sulphites, meat, alcohol]
  onglet:
    target: onglet
    pronunciation: ohn-gleh
    english: hanger steak
    description: A dark, strongly flavoured beef steak, served rare.
    usualIngredients: [milk, sulphites, meat, alcohol]
  pave_de_rumsteck:
    target: pavé de rumsteck
    pronunciation: pah-vay duh rom-stehk
    english: rump steak
    description: A thick piece of lean beef.
    usualIngredients: [milk, meat]
  cote_de_boeuf:
    target: côte de bœuf
    pronunciation: koht duh buhf
    english: rib of beef
    description: A huge steak on the bone, usually for two.
    usualIngredients: [milk, meat]
  steak_hache:
    target: steak haché
    pronunciation: stehk ah-shay
    english: beef patty
    description: Minced beef, fried and often served pink.
    usualIngredients: [meat]
  steak_tartare:
    target: steak tartare
    pronunciation: stehk tahr-tahr
    english: raw minced beef
    description: Raw beef mixed with raw egg, capers, mustard and Worcestershire sauce.
    usualIngredients: [gluten, egg, fish, mustard, sulphites, meat]
  carpaccio_de_boeuf:
    target: carpaccio de bœuf
    pronunciation: kahr-pah-tshoh duh buhf
    english: raw sliced beef
    description: Very thin raw beef with oil and Parmesan.
    usualIngredients: [milk, meat]
  boeuf_bourguignon:
    target: bœuf bourguignon
    pronunciation: buhf boor-gee-nyohn
    english: beef in red wine
    description: Beef stewed in red wine with bacon, onions and mushrooms.
    usualIngredients: [gluten, milk, celery, sulphites, meat, pork, alcohol]
  daube:
    target: daube
    pronunciation: dohb
    english: Provençal beef stew
    description: Beef slowly cooked in wine with bacon and herbs.
    usualIngredients: [gluten, celery, sulphites, meat, pork, alcohol]
  pot_au_feu:
    target: pot-au-feu
    pronunciation: poh-toh-fuh
    english: boiled beef
    description: Beef and marrow bone simmered with root vegetables, served with mustard.
    usualIngredients: [celery, mustard, sulphites, meat, offal]
  joue_de_boeuf:
    target: joue de bœuf
    pronunciation: zhoo duh buhf
    english: ox cheek
    description: Cheek braised in wine until very soft.
    usualIngredients: [gluten, milk, celery, sulphites, meat, pork, offal, alcohol]
  hachis_parmentier:
    target: hachis parmentier
    pronunciation: ah-shee pahr-mahn-tyay
    english: cottage pie
    description: Minced beef baked under mashed potato and cheese.
    usualIngredients: [gluten, egg, milk, celery, meat]
  blanquette_de_veau:
    target: blanquette de veau
    pronunciation: blahn-keht duh voh
    english: veal in cream sauce
    description: Veal stewed in a white sauce with mushrooms, served with rice.
    usualIngredients: [gluten, egg, milk, celery, sulphites, meat, alcohol]
  escalope_de_veau:
    target: escalope de veau
    pronunciation: ehs-kah-lop duh voh
    english: veal escalope
    description: A thin slice of veal, often in cream sauce.
    usualIngredients: [gluten, milk, sulphites, meat, alcohol]
  paupiette:
    target: paupiette
    pronunciation: poh-pyeht
    english: stuffed veal roll
    description: Thin veal wrapped round pork stuffing and braised.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork, alcohol]
  gigot_d_agneau:
    target: gigot d’agneau
    pronunciation: zhee-goh dah-nyoh
    english: leg of lamb
    description: Roast lamb with garlic, served pink.
    usualIngredients: [milk, meat]
  carre_d_agneau:
    target: carré d’agneau
    pronunciation: kah-ray dah-nyoh
    english: rack of lamb
    description: Roast lamb ribs, often with a mustard and breadcrumb crust.
    usualIngredients: [gluten, milk, mustard, meat]
  souris_d_agneau:
    target: souris d’agneau
    pronunciation: soo-ree dah-nyoh
    english: lamb shank
    description: Slowly braised lamb on the bone.
    usualIngredients: [milk, celery, sulphites, meat, alcohol]
  navarin:
    target: navarin
    pronunciation: nah-vah-ran
    english: lamb stew
    description: Lamb stewed with turnips and spring vegetables.
    usualIngredients: [gluten, milk, celery, sulphites, meat, alcohol]
  cote_de_porc:
    target: côte de porc
    pronunciation: koht duh por
    english: pork chop
    description: A fried or grilled pork chop.
    usualIngredients: [milk, meat, pork]
  filet_mignon:
    target: filet mignon
    pronunciation: fee-leh mee-nyohn
    english: pork tenderloin
    description: Usually pork here rather than beef, often in cream sauce.
    usualIngredients: [milk, mustard, sulphites, meat, pork, alcohol]
  jarret_de_porc:
    target: jarret de porc
    pronunciation: zhah-reh duh por
    english: pork knuckle
    description: A boiled or roasted pork hock on the bone.
    usualIngredients: [celery, meat, pork]
  travers_de_porc:
    target: travers de porc
    pronunciation: trah-vehr duh por
    english: spare ribs
    description: Pork ribs, often in a sweet soy glaze.
    usualIngredients: [gluten, soy, meat, pork]
  petit_sale_aux_lentilles:
    target: petit salé aux lentilles
    pronunciation: puh-tee sah-lay oh lahn-teey
    english: salt pork with lentils
    description: Salted pork simmered with green lentils.
    usualIngredients: [celery, meat, pork]
  saucisse_de_toulouse:
    target: saucisse de Toulouse
    pronunciation: soh-sees duh too-looz
    english: Toulouse sausage
    description: A coarse fresh pork sausage.
    usualIngredients: [meat, pork]
  merguez:
    target: merguez
    pronunciation: mehr-gehz
    english: spicy sausage
    description: A thin red lamb and beef sausage with chilli.
    usualIngredients: [meat]
  lardons:
    target: lardons
    pronunciation: lahr-dohn
    english: bacon pieces
    description: Small strips of bacon, common in salads and sauces.
    usualIngredients: [meat, pork]
  poulet_roti:
    target: poulet rôti
    pronunciation: poo-leh roh-tee
    english: roast chicken
    description: Roast chicken with its juices.
    usualIngredients: [milk, meat]
  supreme_de_volaille:
    target: suprême de volaille
    pronunciation: sew-prehm duh voh-lahy
    english: chicken breast
    description: Chicken breast on the wing bone, often in cream sauce.
    usualIngredients: [gluten, milk, celery, sulphites, meat, alcohol]
  coq_au_vin:
    target: coq au vin
    pronunciation: kok oh van
    english: chicken in red wine
    description: Chicken stewed in wine with bacon and mushrooms.
    usualIngredients: [gluten, milk, celery, sulphites, meat, pork, alcohol]
  poulet_basquaise:
    target: poulet basquaise
    pronunciation: poo-leh bahs-kehz
    english: Basque chicken
    description: Chicken stewed with peppers, tomatoes and ham.
    usualIngredients: [sulphites, meat, pork, alcohol]
  cordon_bleu:
    target: cordon bleu
    pronunciation: kor-dohn bluh
    english: breaded escalope
    description: Poultry or veal filled with ham and cheese, breaded and fried.
    usualIngredients: [gluten, egg, milk, meat, pork]
  magret_de_canard:
    target: magret de canard
    pronunciation: mah-greh duh kah-nahr
    english: duck breast
    description: Duck breast with its fat, served pink.
    usualIngredients: [meat]
  confit_de_canard:
    target: confit de canard
    pronunciation: kohn-fee duh kah-nahr
    english: duck confit
    description: A duck leg preserved in fat and crisped.
    usualIngredients: [meat]
  canard_a_l_orange:
    target: canard à l’orange
    pronunciation: kah-nahr ah loh-rahnzh
    english: duck with orange
    description: Roast duck in a sweet and sour orange sauce.
    usualIngredients: [gluten, milk, celery, sulphites, meat, alcohol]
  pintade:
    target: pintade
    pronunciation: pan-tahd
    english: guinea fowl
    description: A bird like a darker, gamier chicken.
    usualIngredients: [milk, meat]
  caille:
    target: caille
    pronunciation: kahy
    english: quail
    description: A very small bird, roasted whole and often wrapped in bacon.
    usualIngredients: [milk, meat, pork]
  pigeon:
    target: pigeon
    pronunciation: pee-zhohn
    english: pigeon
    description: A dark-fleshed bird, served pink.
    usualIngredients: [milk, meat]
  dinde:
    target: dinde
    pronunciation: dand
    english: turkey
    description: Usually a thin slice of turkey breast.
    usualIngredients: [meat]
  lapin_a_la_moutarde:
    target: lapin à la moutarde
    pronunciation: lah-pan ah lah moo-tahrd
    english: rabbit in mustard
    description: Rabbit cooked in mustard, white wine and cream.
    usualIngredients: [gluten, milk, mustard, sulphites, meat, alcohol]
  civet:
    target: civet
    pronunciation: see-veh
    english: game stew
    description: Hare, boar or venison stewed in red wine and bacon, sometimes thickened with blood.
    usualIngredients: [gluten, celery, sulphites, meat, pork, offal, alcohol]
  sanglier:
    target: sanglier
    pronunciation: sahn-glee-yay
    english: wild boar
    description: Wild pig, usually stewed in wine.
    usualIngredients: [gluten, celery, sulphites, meat, pork, alcohol]
  chevreuil:
    target: chevreuil
    pronunciation: shuh-vruhy
    english: venison
    description: Roe deer, often in a wine and berry sauce.
    usualIngredients: [gluten, milk, celery, sulphites, meat, alcohol]
  steak_de_cheval:
    target: steak de cheval
    pronunciation: stehk duh shuh-vahl
    english: horse steak
    description: Lean horse meat, also printed as viande chevaline.
    usualIngredients: [meat]
  couscous:
    target: couscous
    pronunciation: koos-koos
    english: couscous
    description: Semolina with vegetable broth, chickpeas and lamb, chicken or sausages.
    usualIngredients: [gluten, milk, celery, meat]
  rosbif:
    target: rosbif
    pronunciation: roz-beef
    english: roast beef
    description: Lean beef roasted rare, served hot or cold.
    usualIngredients: [meat]
  brochette:
    target: brochette
    pronunciation: broh-sheht
    english: skewer
    description: Pieces of meat and vegetables grilled on a skewer.
    usualIngredients: [meat]
Offal:
  andouillette:
    target: andouillette
    pronunciation: ahn-doo-yeht
    english: chitterling sausage
    description: A strong-smelling sausage of pork intestines, often in mustard sauce.
    usualIngredients: [milk, mustard, sulphites, meat, pork, offal, alcohol]
  andouille:
    target: andouille
    pronunciation: ahn-dooy
    english: smoked tripe sausage
    description: Smoked pork intestines, sliced and usually eaten cold.
    usualIngredients: [meat, pork, offal]
  boudin_noir:
    target: boudin noir
    pronunciation: boo-dan nwahr
    english: black pudding
    description: A soft sausage of pig’s blood, often served with apple.
    usualIngredients: [gluten, milk, meat, pork, offal]
  boudin_blanc:
    target: boudin blanc
    pronunciation: boo-dan blahn
    english: white pudding
    description: A smooth pale sausage of pork or poultry with milk and egg.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork, alcohol]
  ris_de_veau:
    target: ris de veau
    pronunciation: ree duh voh
    english: veal sweetbreads
    description: The calf’s thymus gland, fried in butter, and nothing to do with rice.
    usualIngredients: [gluten, milk, sulphites, meat, offal, alcohol]
  rognons:
    target: rognons
    pronunciation: roh-nyohn
    english: kidneys
    description: Veal or lamb kidneys, often in mustard or Madeira sauce.
    usualIngredients: [gluten, milk, mustard, sulphites, meat, offal, alcohol]
  foie_de_veau:
    target: foie de veau
    pronunciation: fwah duh voh
    english: calf’s liver
    description: A slice of liver, floured and fried pink.
    usualIngredients: [gluten, milk, sulphites, meat, offal]
  tete_de_veau:
    target: tête de veau
    pronunciation: teht duh voh
    english: calf’s head
    description: Poached gelatinous head meat with an egg and caper sauce.
    usualIngredients: [egg, celery, mustard, sulphites, meat, offal]
  langue_de_boeuf:
    target: langue de bœuf
    pronunciation: lahng duh buhf
    english: ox tongue
    description: Poached sliced tongue in a sharp sauce.
    usualIngredients: [gluten, milk, celery, sulphites, meat, offal, alcohol]
  tripes:
    target: tripes
    pronunciation: treep
    english: tripe
    description: Beef stomach stewed for hours in cider or wine.
    usualIngredients: [celery, sulphites, meat, offal, alcohol]
  pied_de_cochon:
    target: pied de cochon
    pronunciation: pyay duh koh-shohn
    english: pig’s trotter
    description: A trotter, usually breaded and grilled.
    usualIngredients: [gluten, egg, milk, meat, pork, offal]
  cervelle:
    target: cervelle
    pronunciation: sehr-vehl
    english: brains
    description: Lamb’s or calf’s brains fried in butter.
    usualIngredients: [gluten, milk, meat, offal]
  tablier_de_sapeur:
    target: tablier de sapeur
    pronunciation: tah-blee-yay duh sah-puhr
    english: breaded tripe
    description: A Lyon dish of marinated tripe, breaded and fried.
    usualIngredients: [gluten, egg, milk, mustard, sulphites, meat, offal, alcohol]
  pieds_paquets:
    target: pieds paquets
    pronunciation: pyay pah-keh
    english: tripe parcels
    description: Marseille’s sheep’s tripe and trotters, stewed with salt pork and wine.
    usualIngredients: [celery, sulphites, meat, pork, offal, alcohol]
Fish and seafood:
  plateau_de_fruits_de_mer:
    target: plateau de fruits de mer
    pronunciation: plah-toh duh frwee duh mehr
    english: seafood platter
    description: Raw and cooked shellfish on ice, with mayonnaise, bread and butter.
    usualIngredients: [gluten, crustaceans, molluscs, egg, milk, mustard, sulphites]
  huitres:
    target: huîtres
    pronunciation: weetr
    english: oysters
    description: Raw oysters, where a lower number means a larger size.
    usualIngredients: [molluscs]
  moules_marinieres:
    target: moules marinières
    pronunciation: mool mah-ree-nyehr
    english: mussels in white wine
    description: Mussels steamed with wine, shallots and butter.
    usualIngredients: [molluscs, milk, celery, sulphites, alcohol]
  moules_frites:
    target: moules frites
    pronunciation: mool freet
    english: mussels and chips
    description: A pot of mussels with celery, and chips that may be fried in beef fat.
    usualIngredients: [molluscs, milk, celery, sulphites, meat, alcohol]
  coquilles_saint_jacques:
    target: coquilles Saint-Jacques
    pronunciation: koh-keey san zhahk
    english: scallops
    description: Scallops, usually seared in butter.
    usualIngredients: [molluscs, milk]
  bulots:
    target: bulots
    pronunciation: bew-loh
    english: whelks
    description: Cold sea snails served with mayonnaise.
    usualIngredients: [molluscs, egg, mustard]
  bigorneaux:
    target: bigorneaux
    pronunciation: bee-gor-noh
    english: winkles
    description: Tiny sea snails eaten with a pin.
    usualIngredients: [molluscs]
  palourdes:
    target: palourdes
    pronunciation: pah-loord
    english: clams
    description: Clams, raw or baked with garlic butter.
    usualIngredients: [molluscs, milk]
  couteaux:
    target: couteaux
    pronunciation: koo-toh
    english: razor clams
    description: Long clams, usually grilled with garlic butter.
    usualIngredients: [molluscs, milk]
  calamars:
    target: calamars
    pronunciation: kah-lah-mahr
    english: squid
    description: Squid, grilled or battered and fried.
    usualIngredients: [gluten, molluscs, egg]
  encornets:
    target: encornets
    pronunciation: ahn-kor-neh
    english: small squid
    description: Squid, often stuffed with pork or fried with garlic.
    usualIngredients: [gluten, molluscs, meat, pork]
  seiche:
    target: seiche
    pronunciation: sehsh
    english: cuttlefish
    description: Thick white flesh like squid, grilled or stewed.
    usualIngredients: [molluscs]
  poulpe:
    target: poulpe
    pronunciation: poolp
    english: octopus
    description: Octopus, grilled or in a salad.
    usualIngredients: [molluscs]
  oursins:
    target: oursins
    pronunciation: oor-san
    english: sea urchins
    description: Raw orange roe scooped from the spiny shell.
  crevettes:
    target: crevettes
    pronunciation: kruh-veht
    english: prawns
    description: Cold prawns in their shells, usually with mayonnaise.
    usualIngredients: [crustaceans, egg, mustard, sulphites]
  gambas:
    target: gambas
    pronunciation: gahn-bahs
    english: king prawns
    description: Large prawns, grilled and often flambéed.
    usualIngredients: [crustaceans, sulphites, alcohol]
  langoustines:
    target: langoustines
    pronunciation: lahn-goos-teen
    english: langoustines
    description: Small slim lobsters, usually cold with mayonnaise.
    usualIngredients: [crustaceans, egg, mustard, sulphites]
  homard:
    target: homard
    pronunciation: oh-mahr
    english: lobster
    description: Lobster, grilled or poached with butter.
    usualIngredients: [crustaceans, milk]
  langouste:
    target: langouste
    pronunciation: lahn-goost
    english: spiny lobster
    description: A clawless lobster, often priced by weight.
    usualIngredients: [crustaceans, milk]
  tourteau:
    target: tourteau
    pronunciation: toor-toh
    english: brown crab
    description: Cold crab in its shell, with mayonnaise.
    usualIngredients: [crustaceans, egg, mustard]
  ecrevisses:
    target: écrevisses
    pronunciation: ay-kruh-vees
    english: crayfish
    description: Freshwater crayfish, often in cream sauce.
    usualIngredients: [gluten, crustaceans, fish, milk, sulphites, alcohol]
  bar:
    target: bar
    pronunciation: bahr
    english: sea bass
    description: A delicate white fish, called loup in the south.
    usualIngredients: [fish]
  loup_de_mer:
    target: loup de mer
    pronunciation: loo duh mehr
    english: sea bass
    description: The Mediterranean name for sea bass, often grilled whole.
    usualIngredients: [fish]
  dorade:
    target: dorade
    pronunciation: doh-rahd
    english: sea bream
    description: A white fish, often served whole.
    usualIngredients: [fish]
  cabillaud:
    target: cabillaud
    pronunciation: kah-bee-yoh
    english: cod
    description: Fresh cod, usually a thick fillet.
    usualIngredients: [fish]
  morue:
    target: morue
    pronunciation: moh-rew
    english: salt cod
    description: Salted cod, soaked and then cooked.
    usualIngredients: [fish]
  brandade:
    target: brandade
    pronunciation: brahn-dahd
    english: salt cod purée
    description: Salt cod whipped with oil and milk, often with potato.
    usualIngredients: [gluten, fish, milk]
  lieu:
    target: lieu
    pronunciation: lyuh
    english: pollack
    description: A flaky white fish like cod.
    usualIngredients: [fish]
  merlu:
    target: merlu
    pronunciation: mehr-lew
    english: hake
    description: A soft white fish, also called colin.
    usualIngredients: [fish]
  lotte:
    target: lotte
    pronunciation: lot
    english: monkfish
    description: A firm, meaty white fish.
    usualIngredients: [fish]
  sole_meuniere:
    target: sole meunière
    pronunciation: sol muh-nyehr
    english: sole in butter
    description: Whole sole, floured and fried in butter.
    usualIngredients: [gluten, fish, milk]
  turbot:
    target: turbot
    pronunciation: tewr-boh
    english: turbot
    description: A large, firm and costly flatfish.
    usualIngredients: [fish]
  aile_de_raie:
    target: aile de raie
    pronunciation: ehl duh reh
    english: skate wing
    description: Skate, usually with browned butter and capers.
    usualIngredients: [gluten, fish, milk]
  rouget:
    target: rouget
    pronunciation: roo-zheh
    english: red mullet
    description: A small, strongly flavoured fish.
    usualIngredients: [fish]
  saint_pierre:
    target: saint-pierre
    pronunciation: san pyehr
    english: John Dory
    description: A fine, firm white fish.
    usualIngredients: [fish]
  maquereau:
    target: maquereau
    pronunciation: mahk-roh
    english: mackerel
    description: An oily fish, grilled or marinated in white wine.
    usualIngredients: [fish, sulphites, alcohol]
  sardines:
    target: sardines
    pronunciation: sahr-deen
    english: sardines
    description: Small oily fish, usually grilled whole.
    usualIngredients: [fish]
  thon:
    target: thon
    pronunciation: tohn
    english: tuna
    description: Tuna, often seared and raw in the middle.
    usualIngredients: [fish]
  saumon:
    target: saumon
    pronunciation: soh-mohn
    english: salmon
    description: Salmon, as a thick fillet or smoked.
    usualIngredients: [fish]
  truite_aux_amandes:
    target: truite aux amandes
    pronunciation: trweet oh zah-mahnd
    english: trout with almonds
    description: Whole trout fried in butter with flaked almonds.
    usualIngredients: [gluten, fish, milk, tree_nuts]
  sandre:
    target: sandre
    pronunciation: sahndr
    english: pike-perch
    description: A mild freshwater fish, often in butter sauce.
    usualIngredients: [fish, milk, sulphites, alcohol]
  omble_chevalier:
    target: omble chevalier
    pronunciation: ohnbl shuh-vah-lyay
    english: Arctic char
    description: A pink-fleshed fish from Alpine lakes.
    usualIngredients: [gluten, fish, milk]
  fera:
    target: féra
    pronunciation: fay-rah
    english: lake whitefish
    description: A mild fish from Alpine lakes.
    usualIngredients: [gluten, fish, milk]
  friture:
    target: friture
    pronunciation: free-tewr
    english: whitebait
    description: Tiny fish, floured and fried whole.
    usualIngredients: [gluten, fish]
  bouillabaisse:
    target: bouillabaisse
    pronunciation: boo-yah-behs
    english: Marseille fish stew
    description: Saffron broth and then whole fish, with croutons and spicy mayonnaise.
    usualIngredients: [gluten, crustaceans, molluscs, egg, fish, celery, mustard, sulphites, alcohol]
  bourride:
    target: bourride
    pronunciation: boo-reed
    english: creamy fish stew
    description: White fish in a broth thickened with garlic mayonnaise.
    usualIngredients: [gluten, egg, fish, celery, mustard, sulphites, alcohol]
  quenelle_de_brochet:
    target: quenelle de brochet
    pronunciation: kuh-nehl duh broh-sheh
    english: pike dumpling
    description: A light poached fish dumpling baked in crayfish sauce.
    usualIngredients: [gluten, crustaceans, egg, fish, milk, sulphites, alcohol]
Regional dishes:
  cassoulet:
    target: cassoulet
    pronunciation: kah-soo-leh
    english: bean and meat stew
    description: White beans baked with duck, pork and sausage.
    usualIngredients: [gluten, celery, meat, pork]
  choucroute_garnie:
    target: choucroute garnie
    pronunciation: shoo-kroot gahr-nee
    english: sauerkraut with pork
    description: Fermented cabbage with sausages, bacon and potatoes.
    usualIngredients: [mustard, sulphites, meat, pork, alcohol]
  baeckeoffe:
    target: baeckeoffe
    pronunciation: beh-kuh-of
    english: Alsace hotpot
    description: Pork, beef and lamb baked with potatoes in white wine.
    usualIngredients: [gluten, celery, sulphites, meat, pork, alcohol]
  tarte_flambee:
    target: tarte flambée
    pronunciation: tahrt flahn-bay
    english: Alsace flatbread
    description: Thin dough with cream, onion and bacon, also called flammekueche.
    usualIngredients: [gluten, milk, meat, pork]
  tartiflette:
    target: tartiflette
    pronunciation: tahr-tee-fleht
    english: potato and cheese bake
    description: Potatoes, bacon and onions under melted Reblochon.
    usualIngredients: [milk, sulphites, meat, pork, alcohol]
  raclette:
    target: raclette
    pronunciation: rah-kleht
    english: melted cheese
    description: Cheese melted at the table, with potatoes, pickles and cold meats.
    usualIngredients: [milk, mustard, sulphites, meat, pork]
  fondue_savoyarde:
    target: fondue savoyarde
    pronunciation: fohn-dew sah-vwah-yahrd
    english: cheese fondue
    description: A pot of cheese melted in white wine, for dipping bread.
    usualIngredients: [gluten, milk, sulphites, alcohol]
  fondue_bourguignonne:
    target: fondue bourguignonne
    pronunciation: fohn-dew boor-gee-nyon
    english: meat fondue
    description: Raw beef that you cook in hot oil, with mayonnaise sauces.
    usualIngredients: [egg, mustard, meat]
  diots:
    target: diots
    pronunciation: dyoh
    english: Savoy sausages
    description: Small pork sausages cooked in white wine.
    usualIngredients: [gluten, milk, sulphites, meat, pork, alcohol]
  crozets:
    target: crozets
    pronunciation: kroh-zeh
    english: Savoy pasta
    description: Tiny buckwheat and wheat squares, often baked with cheese and bacon.
    usualIngredients: [gluten, buckwheat, egg, milk, meat, pork]
  aligot:
    target: aligot
    pronunciation: ah-lee-goh
    english: cheesy mashed potato
    description: Mashed potato beaten with cheese until it stretches.
    usualIngredients: [milk]
  truffade:
    target: truffade
    pronunciation: trew-fahd
    english: fried potatoes with cheese
    description: Sliced potatoes fried with bacon fat and young cheese.
    usualIngredients: [milk, meat, pork]
  potee:
    target: potée
    pronunciation: poh-tay
    english: pork and cabbage stew
    description: Salt pork and sausage simmered with cabbage and roots.
    usualIngredients: [celery, meat, pork]
  cervelle_de_canut:
    target: cervelle de canut
    pronunciation: sehr-vehl duh kah-new
    english: herbed curd cheese
    description: A Lyon dip of fresh cheese and herbs, despite the name.
    usualIngredients: [milk, sulphites]
  saucisson_brioche:
    target: saucisson brioché
    pronunciation: soh-see-sohn bree-yoh-shay
    english: sausage in brioche
    description: A warm pork sausage, often with pistachios, baked in brioche.
    usualIngredients: [gluten, egg, milk, tree_nuts, meat, pork]
  socca:
    target: socca
    pronunciation: soh-kah
    english: chickpea pancake
    description: A thin oven-baked pancake of chickpea flour from Nice.
  panisses:
    target: panisses
    pronunciation: pah-nees
    english: chickpea chips
    description: Fried fingers or discs of chickpea paste.
  pissaladiere:
    target: pissaladière
    pronunciation: pee-sah-lah-dyehr
    english: onion tart
    description: Bread dough with soft onions, anchovies and olives.
    usualIngredients: [gluten, fish]
  pan_bagnat:
    target: pan bagnat
    pronunciation: pahn bah-nyah
    english: Niçoise roll
    description: A round roll filled with tuna, egg, anchovies and salad.
    usualIngredients: [gluten, egg, fish, sulphites]
  petits_farcis:
    target: petits farcis
    pronunciation: puh-tee fahr-see
    english: stuffed vegetables
    description: Small vegetables baked with a pork and veal stuffing.
    usualIngredients: [gluten, egg, milk, meat, pork]
  aioli:
    target: aïoli
    pronunciation: ah-yoh-lee
    english: garlic mayonnaise platter
    description: Poached cod, eggs, vegetables and whelks with garlic mayonnaise.
    usualIngredients: [molluscs, egg, fish, mustard]
  tielle:
    target: tielle
    pronunciation: tyehl
    english: octopus pie
    description: A small pie from Sète with octopus in spicy tomato.
    usualIngredients: [gluten, molluscs, sulphites, alcohol]
  piperade:
    target: piperade
    pronunciation: pee-pay-rahd
    english: Basque peppers
    description: Stewed peppers and tomatoes, often with egg and ham.
    usualIngredients: [egg, meat, pork]
  axoa:
    target: axoa
    pronunciation: ah-shoh-ah
    english: Basque veal stew
    description: Chopped veal cooked with mild chilli and peppers.
    usualIngredients: [sulphites, meat, alcohol]
  welsh:
    target: welsh
    pronunciation: wehlsh
    english: Welsh rarebit
    description: Bread and ham under Cheddar melted in beer, often with an egg.
    usualIngredients: [gluten, egg, fish, milk, mustard, meat, pork, alcohol]
  potjevleesch:
    target: potjevleesch
    pronunciation: pot-yuh-vlehsh
    english: potted meats
    description: Cold chicken, rabbit, veal and pork in sharp jelly.
    usualIngredients: [celery, sulphites, meat, pork, alcohol]
  flamiche:
    target: flamiche
    pronunciation: flah-meesh
    english: leek or cheese tart
    description: A creamy tart of leeks or Maroilles cheese.
    usualIngredients: [gluten, egg, milk]
  barbajuan:
    target: barbajuan
    pronunciation: bahr-bah-zhwahn
    english: chard fritter
    description: Monaco’s fried pastry filled with chard and cheese, sometimes with ham.
    usualIngredients: [gluten, egg, milk, meat, pork]
Belgian and Swiss:
  carbonnade_flamande:
    target: carbonnade flamande
    pronunciation: kahr-boh-nahd flah-mahnd
    english: beef and beer stew
    description: Beef stewed in dark beer with mustard and bread.
    usualIngredients: [gluten, milk, mustard, sulphites, meat, alcohol]
  waterzooi:
    target: waterzooi
    pronunciation: wah-tehr-zoy
    english: creamy stew
    description: Chicken or fish in a broth with vegetables, cream and egg yolk.
    usualIngredients: [gluten, egg, fish, milk, celery, meat]
  filet_americain:
    target: filet américain
    pronunciation: fee-leh ah-may-ree-kan
    english: raw minced beef
    description: Belgian raw beef mixed with mayonnaise, capers and Worcestershire sauce.
    usualIngredients: [gluten, egg, fish, mustard, sulphites, meat]
  stoemp:
    target: stoemp
    pronunciation: stoomp
    english: vegetable mash
    description: Potato mashed with vegetables, usually with sausage or bacon.
    usualIngredients: [milk, meat, pork]
  chicons_au_gratin:
    target: chicons au gratin
    pronunciation: shee-kohn oh grah-tan
    english: baked chicory
    description: Chicory wrapped in ham and baked in cheese sauce.
    usualIngredients: [gluten, milk, meat, pork]
  boulets_a_la_liegeoise:
    target: boulets à la liégeoise
    pronunciation: boo-leh ah lah lyay-zhwahz
    english: Liège meatballs
    description: Pork and beef meatballs in a sweet brown sauce.
    usualIngredients: [gluten, egg, milk, mustard, sulphites, meat, pork, alcohol]
  croquettes_aux_crevettes:
    target: croquettes aux crevettes
    pronunciation: kroh-keht oh kruh-veht
    english: shrimp croquettes
    description: Brown shrimps in thick white sauce, breaded and fried.
    usualIngredients: [gluten, crustaceans, egg, fish, milk, celery]
  anguilles_au_vert:
    target: anguilles au vert
    pronunciation: ahn-geey oh vehr
    english: eel in green sauce
    description: Eel stewed with plenty of fresh herbs.
    usualIngredients: [gluten, egg, fish, milk, sulphites, alcohol]
  vol_au_vent:
    target: vol-au-vent
    pronunciation: vol-oh-vahn
    english: chicken in pastry
    description: A pastry case of chicken, meatballs and mushrooms in cream sauce.
    usualIngredients: [gluten, egg, milk, celery, meat, pork]
  mitraillette:
    target: mitraillette
    pronunciation: mee-trah-yeht
    english: chip baguette
    description: A baguette filled with fried meat, chips and sauce.
    usualIngredients: [gluten, egg, soy, mustard, meat, pork]
  fricadelle:
    target: fricadelle
    pronunciation: free-kah-dehl
    english: fried sausage
    description: A skinless deep-fried sausage of mixed meats.
    usualIngredients: [gluten, soy, meat, pork]
  gaufre_de_liege:
    target: gaufre de Liège
    pronunciation: gohfr duh lyehzh
    english: Liège waffle
    description: A dense waffle with caramelised sugar.
    usualIngredients: [gluten, egg, soy, milk]
  gaufre_de_bruxelles:
    target: gaufre de Bruxelles
    pronunciation: gohfr duh brew-sehl
    english: Brussels waffle
    description: A light rectangular waffle with icing sugar or cream.
    usualIngredients: [gluten, egg, milk]
  dame_blanche:
    target: dame blanche
    pronunciation: dahm blahnsh
    english: chocolate sundae
    description: Vanilla ice cream with hot chocolate sauce and cream.
    usualIngredients: [egg, soy, milk]
  speculoos:
    target: spéculoos
    pronunciation: spay-kew-lohs
    english: spiced biscuit
    description: A crisp brown sugar and cinnamon biscuit.
    usualIngredients: [gluten, egg, soy, milk]
  fondue_moitie_moitie:
    target: fondue moitié-moitié
    pronunciation: fohn-dew mwah-tyay mwah-tyay
    english: half-and-half fondue
    description: Gruyère and Vacherin melted with wine and kirsch, for dipping bread.
    usualIngredients: [gluten, milk, sulphites, alcohol]
  rosti:
    target: rösti
    pronunciation: ruhsh-tee
    english: fried grated potato
    description: A crisp potato cake, often with bacon, cheese or an egg.
    usualIngredients: [egg, milk, meat, pork]
  filets_de_perche:
    target: filets de perche
    pronunciation: fee-leh duh pehrsh
    english: perch fillets
    description: Small lake fish fillets fried in butter, with tartare sauce.
    usualIngredients: [gluten, egg, fish, milk, mustard]
  papet_vaudois:
    target: papet vaudois
    pronunciation: pah-peh voh-dwah
    english: leeks and sausage
    description: Leeks and potatoes stewed in wine, with a pork and cabbage sausage.
    usualIngredients: [milk, sulphites, meat, pork, alcohol]
  longeole:
    target: longeole
    pronunciation: lohn-zhol
    english: Geneva sausage
    description: A slowly simmered pork sausage with rind and fennel seeds.
    usualIngredients: [sulphites, meat, pork, alcohol]
  malakoff:
    target: malakoff
    pronunciation: mah-lah-kof
    english: cheese fritter
    description: A dome of Gruyère on bread, deep-fried.
    usualIngredients: [gluten, egg, milk, mustard, sulphites, alcohol]
  croute_au_fromage:
    target: croûte au fromage
    pronunciation: kroot oh froh-mahzh
    english: cheese on toast
    description: Wine-soaked bread baked under cheese, often with ham and an egg.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork, alcohol]
  viande_sechee:
    target: viande séchée
    pronunciation: vyahnd say-shay
    english: air-dried beef
    description: Very thin slices of cured beef.
    usualIngredients: [meat]
  emince_a_la_zurichoise:
    target: émincé à la zurichoise
    pronunciation: ay-man-say ah lah zew-ree-kwahz
    english: Zurich veal
    description: Strips of veal, sometimes with kidney, in cream and mushroom sauce.
    usualIngredients: [gluten, milk, celery, sulphites, meat, offal, alcohol]
  meringues_double_creme:
    target: meringues double crème
    pronunciation: muh-rang doobl krehm
    english: meringues and cream
    description: Crisp meringues with very thick Gruyère cream.
    usualIngredients: [egg, milk]
Sides and snacks:
  frites:
    target: frites
    pronunciation: freet
    english: chips
    description: Fried potatoes, often cooked in beef fat in Belgium and northern France.
    usualIngredients: [meat]
  puree:
    target: purée
    pronunciation: pew-ray
    english: mashed potato
    description: Potato mashed with butter and milk.
    usualIngredients: [milk]
  gratin_dauphinois:
    target: gratin dauphinois
    pronunciation: grah-tan doh-fee-nwah
    english: creamy baked potatoes
    description: Sliced potatoes baked with cream and garlic.
    usualIngredients: [milk]
  pommes_sautees:
    target: pommes sautées
    pronunciation: pom soh-tay
    english: fried potatoes
    description: Potato pieces fried in butter or oil.
    usualIngredients: [milk]
  pommes_sarladaises:
    target: pommes sarladaises
    pronunciation: pom sahr-lah-dehz
    english: potatoes in duck fat
    description: Sliced potatoes fried in duck fat with garlic.
    usualIngredients: [meat]
  pommes_vapeur:
    target: pommes vapeur
    pronunciation: pom vah-puhr
    english: steamed potatoes
    description: Plain potatoes, often buttered.
    usualIngredients: [milk]
  pommes_dauphine:
    target: pommes dauphine
    pronunciation: pom doh-feen
    english: potato puffs
    description: Fried balls of mashed potato and choux pastry.
    usualIngredients: [gluten, egg, milk]
  haricots_verts:
    target: haricots verts
    pronunciation: ah-ree-koh vehr
    english: green beans
    description: Thin beans, usually tossed in butter.
    usualIngredients: [milk]
  ratatouille:
    target: ratatouille
    pronunciation: rah-tah-tooy
    english: stewed vegetables
    description: Aubergine, courgette, peppers and tomato cooked in olive oil.
  legumes_de_saison:
    target: légumes de saison
    pronunciation: lay-gewm duh seh-zohn
    english: seasonal vegetables
    description: Mixed vegetables, usually cooked in butter.
    usualIngredients: [milk, celery]
  cepes:
    target: cèpes
    pronunciation: sehp
    english: porcini
    description: Meaty wild mushrooms, often fried with garlic in butter or duck fat.
    usualIngredients: [milk, meat]
  girolles:
    target: girolles
    pronunciation: zhee-rol
    english: chanterelles
    description: Small yellow wild mushrooms, usually fried in butter.
    usualIngredients: [milk]
  morilles:
    target: morilles
    pronunciation: moh-reey
    english: morels
    description: Honeycombed wild mushrooms, usually in cream sauce.
    usualIngredients: [milk, sulphites, alcohol]
  coquillettes:
    target: coquillettes
    pronunciation: koh-kee-yeht
    english: small macaroni
    description: Tiny pasta, often with butter, ham and cheese.
    usualIngredients: [gluten, milk, meat, pork]
  croque_monsieur:
    target: croque-monsieur
    pronunciation: krok-muh-syuh
    english: ham and cheese toastie
    description: Ham and white sauce in bread, grilled with cheese.
    usualIngredients: [gluten, milk, mustard, meat, pork]
  croque_madame:
    target: croque-madame
    pronunciation: krok mah-dahm
    english: toastie with an egg
    description: A ham and cheese toastie with a fried egg on top.
    usualIngredients: [gluten, egg, milk, mustard, meat, pork]
  jambon_beurre:
    target: jambon-beurre
    pronunciation: zhahn-bohn buhr
    english: ham baguette
    description: A buttered baguette with cooked ham.
    usualIngredients: [gluten, milk, meat, pork]
  quiche_lorraine:
    target: quiche lorraine
    pronunciation: keesh loh-rehn
    english: bacon quiche
    description: A tart of egg, cream and bacon.
    usualIngredients: [gluten, egg, milk, meat, pork]
  omelette:
    target: omelette
    pronunciation: om-leht
    english: omelette
    description: Eggs cooked in butter and left runny inside.
    usualIngredients: [egg, milk]
  galette_complete:
    target: galette complète
    pronunciation: gah-leht kohn-pleht
    english: savoury pancake
    description: A buckwheat pancake with ham, cheese and an egg, sometimes with wheat in the batter.
    usualIngredients: [gluten, buckwheat, egg, milk, meat, pork]
  tartine:
    target: tartine
    pronunciation: tahr-teen
    english: open sandwich
    description: Bread with butter and jam, or toasted with a savoury topping.
    usualIngredients: [gluten, milk]
Cheese:
  plateau_de_fromages:
    target: plateau de fromages
    pronunciation: plah-toh duh froh-mahzh
    english: cheeseboard
    description: A choice of cheeses with bread, often with walnuts.
    usualIngredients: [gluten, milk, tree_nuts]
  camembert:
    target: camembert
    pronunciation: kah-mahn-behr
    english: Camembert
    description: A soft Normandy cow’s cheese, often made with raw milk.
    usualIngredients: [milk]
  brie:
    target: brie
    pronunciation: bree
    english: Brie
    description: A mild soft cow’s cheese, often made with raw milk.
    usualIngredients: [milk]
  comte:
    target: comté
    pronunciation: kohn-tay
    english: Comté
    description: A hard, nutty-tasting raw cow’s milk cheese from the Jura.
    usualIngredients: [milk]
  gruyere:
    target: gruyère
    pronunciation: grwee-yehr
    english: Gruyère
    description: A hard Swiss cheese of raw cow’s milk.
    usualIngredients: [milk]
  beaufort:
    target: beaufort
    pronunciation: boh-for
    english: Beaufort
    description: A firm Alpine cheese of raw cow’s milk.
    usualIngredients: [milk]
  reblochon:
    target: reblochon
    pronunciation: ruh-bloh-shohn
    english: Reblochon
    description: A soft Savoy cheese of raw cow’s milk.
    usualIngredients: [milk]
  roquefort:
    target: roquefort
    pronunciation: rok-for
    english: Roquefort
    description: A strong, salty blue cheese of raw sheep’s milk.
    usualIngredients: [milk]
  chevre:
    target: chèvre
    pronunciation: shehvr
    english: goat’s cheese
    description: Goat’s cheese, from fresh and mild to dry and strong.
    usualIngredients: [milk]
  brebis:
    target: brebis
    pronunciation: bruh-bee
    english: sheep’s cheese
    description: Usually a firm Pyrenean cheese, served with cherry jam.
    usualIngredients: [milk]
  epoisses:
    target: époisses
    pronunciation: ay-pwahs
    english: Époisses
    description: A runny, pungent cheese washed in grape brandy.
    usualIngredients: [milk, alcohol]
  munster:
    target: munster
    pronunciation: man-stehr
    english: Munster
    description: A strong-smelling soft cheese from Alsace.
    usualIngredients: [milk]
  cantal:
    target: cantal
    pronunciation: kahn-tahl
    english: Cantal
    description: A firm cow’s cheese rather like Cheddar.
    usualIngredients: [milk]
  saint_marcellin:
    target: saint-marcellin
    pronunciation: san mahr-suh-lan
    english: Saint-Marcellin
    description: A small, runny cow’s cheese popular in Lyon.
    usualIngredients: [milk]
  fromage_blanc:
    target: fromage blanc
    pronunciation: froh-mahzh blahn
    english: fresh curd cheese
    description: A smooth fresh cheese like thick yoghurt, eaten with sugar or fruit.
    usualIngredients: [milk]
Desserts and pastries:
  creme_brulee:
    target: crème brûlée
    pronunciation: krehm brew-lay
    english: crème brûlée
    description: Cold vanilla custard under a hard caramel top.
    usualIngredients: [egg, milk]
  creme_caramel:
    target: crème caramel
    pronunciation: krehm kah-rah-mehl
    english: caramel custard
    description: A set custard turned out in runny caramel.
    usualIngredients: [egg, milk]
  ile_flottante:
    target: île flottante
    pronunciation: eel floh-tahnt
    english: floating island
    description: Soft meringue on cold custard, with caramel and almonds.
    usualIngredients: [egg, milk, tree_nuts]
  mousse_au_chocolat:
    target: mousse au chocolat
    pronunciation: moos oh shoh-koh-lah
    english: chocolate mousse
    description: Chocolate whipped with raw egg.
    usualIngredients: [egg, soy, milk]
  fondant_au_chocolat:
    target: fondant au chocolat
    pronunciation: fohn-dahn oh shoh-koh-lah
    english: soft chocolate cake
    description: A rich cake with a soft or runny middle.
    usualIngredients: [gluten, egg, soy, milk]
  tarte_tatin:
    target: tarte Tatin
    pronunciation: tahrt tah-tan
    english: upside-down apple tart
    description: Warm caramelised apples on pastry, with cream.
    usualIngredients: [gluten, egg, milk]
  tarte_au_citron:
    target: tarte au citron
    pronunciation: tahrt oh see-trohn
    english: lemon tart
    description: Lemon curd in sweet almond pastry, often with meringue.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  tarte_aux_pommes:
    target: tarte aux pommes
    pronunciation: tahrt oh pom
    english: apple tart
    description: Thin apple slices on pastry, sometimes over almond cream.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  clafoutis:
    target: clafoutis
    pronunciation: klah-foo-tee
    english: cherry batter pudding
    description: Cherries, often with their stones, baked in batter.
    usualIngredients: [gluten, egg, milk]
  profiteroles:
    target: profiteroles
    pronunciation: proh-fee-trol
    english: profiteroles
    description: Choux buns with ice cream, hot chocolate sauce and almonds.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts]
  baba_au_rhum:
    target: baba au rhum
    pronunciation: bah-bah oh rom
    english: rum baba
    description: A yeast cake soaked in rum, with cream.
    usualIngredients: [gluten, egg, milk, alcohol]
  millefeuille:
    target: millefeuille
    pronunciation: meel-fuhy
    english: custard slice
    description: Layers of puff pastry and vanilla custard.
    usualIngredients: [gluten, egg, milk]
  paris_brest:
    target: paris-brest
    pronunciation: pah-ree brehst
    english: praline choux ring
    description: Choux pastry filled with hazelnut and almond cream.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  eclair:
    target: éclair
    pronunciation: ay-klehr
    english: éclair
    description: An iced choux finger filled with chocolate or coffee custard.
    usualIngredients: [gluten, egg, soy, milk]
  religieuse:
    target: religieuse
    pronunciation: ruh-lee-zhyuhz
    english: stacked choux buns
    description: Two iced choux buns filled with custard.
    usualIngredients: [gluten, egg, soy, milk]
  saint_honore:
    target: saint-honoré
    pronunciation: san-toh-noh-ray
    english: cream and caramel cake
    description: Puff pastry with caramel-topped choux buns and cream.
    usualIngredients: [gluten, egg, milk]
  opera:
    target: opéra
    pronunciation: oh-pay-rah
    english: coffee and chocolate cake
    description: Thin layers of almond sponge, coffee cream and chocolate.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts]
  fraisier:
    target: fraisier
    pronunciation: freh-zyay
    english: strawberry cake
    description: Sponge, cream and strawberries under marzipan, often with kirsch.
    usualIngredients: [gluten, egg, milk, tree_nuts, alcohol]
  mont_blanc:
    target: mont-blanc
    pronunciation: mohn blahn
    english: chestnut meringue
    description: Meringue and cream under strands of sweet chestnut.
    usualIngredients: [gluten, egg, milk]
  flan:
    target: flan
    pronunciation: flahn
    english: custard tart
    description: A thick slice of baked vanilla custard in pastry.
    usualIngredients: [gluten, egg, milk]
  riz_au_lait:
    target: riz au lait
    pronunciation: ree oh leh
    english: rice pudding
    description: Cold creamy rice, often with caramel.
    usualIngredients: [egg, milk]
  pain_perdu:
    target: pain perdu
    pronunciation: pan pehr-dew
    english: French toast
    description: Brioche soaked in egg and milk, then fried.
    usualIngredients: [gluten, egg, milk]
  crepe:
    target: crêpe
    pronunciation: krehp
    english: pancake
    description: A thin wheat pancake with a sweet filling.
    usualIngredients: [gluten, egg, milk]
  crepe_suzette:
    target: crêpe Suzette
    pronunciation: krehp sew-zeht
    english: flambéed orange pancake
    description: A pancake in orange butter, flamed with liqueur.
    usualIngredients: [gluten, egg, milk, alcohol]
  cafe_gourmand:
    target: café gourmand
    pronunciation: kah-fay goor-mahn
    english: coffee with small desserts
    description: An espresso with three or four miniature desserts.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts]
  cafe_liegeois:
    target: café liégeois
    pronunciation: kah-fay lyay-zhwah
    english: coffee sundae
    description: Coffee ice cream with cold coffee and whipped cream.
    usualIngredients: [egg, milk]
  poire_belle_helene:
    target: poire Belle-Hélène
    pronunciation: pwahr behl ay-lehn
    english: pear with chocolate
    description: A poached pear with ice cream, chocolate sauce and almonds.
    usualIngredients: [egg, soy, milk, tree_nuts]
  omelette_norvegienne:
    target: omelette norvégienne
    pronunciation: om-leht nor-vay-zhyehn
    english: baked Alaska
    description: Ice cream and sponge inside meringue, flamed with liqueur.
    usualIngredients: [gluten, egg, milk, alcohol]
  nougat_glace:
    target: nougat glacé
    pronunciation: noo-gah glah-say
    english: iced nougat
    description: A frozen honey mousse with nuts and candied fruit.
    usualIngredients: [egg, milk, tree_nuts, sulphites]
  glace:
    target: glace
    pronunciation: glahs
    english: ice cream
    description: Ice cream, sold by the scoop, or boule.
    usualIngredients: [egg, milk]
  sorbet:
    target: sorbet
    pronunciation: sor-beh
    english: sorbet
    description: A fruit ice, sometimes made with egg white.
    usualIngredients: [egg]
  colonel:
    target: colonel
    pronunciation: koh-loh-nehl
    english: sorbet with vodka
    description: Lemon sorbet with vodka poured over it.
    usualIngredients: [egg, alcohol]
  macaron:
    target: macaron
    pronunciation: mah-kah-rohn
    english: macaron
    description: Two almond meringue shells with a filling.
    usualIngredients: [egg, soy, milk, tree_nuts]
  madeleine:
    target: madeleine
    pronunciation: mahd-lehn
    english: madeleine
    description: A small shell-shaped butter cake.
    usualIngredients: [gluten, egg, milk]
  financier:
    target: financier
    pronunciation: fee-nahn-syay
    english: almond cake
    description: A small cake of ground almonds and browned butter.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  canele:
    target: canelé
    pronunciation: kahnn-lay
    english: canelé
    description: A small Bordeaux rum custard cake with a dark crust.
    usualIngredients: [gluten, egg, milk, alcohol]
  kouign_amann:
    target: kouign-amann
    pronunciation: kween ah-mahnn
    english: Breton butter cake
    description: Layered dough caramelised with butter and sugar.
    usualIngredients: [gluten, milk]
  far_breton:
    target: far breton
    pronunciation: fahr bruh-tohn
    english: prune flan
    description: A dense baked batter with prunes and often rum.
    usualIngredients: [gluten, egg, milk, alcohol]
  kouglof:
    target: kouglof
    pronunciation: koo-glof
    english: Alsace ring cake
    description: A yeast cake with almonds and raisins soaked in spirits.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, alcohol]
  galette_des_rois:
    target: galette des rois
    pronunciation: gah-leht day rwah
    english: Epiphany cake
    description: Puff pastry with almond cream and a hard charm hidden inside.
    usualIngredients: [gluten, egg, milk, tree_nuts, alcohol]
  calisson:
    target: calisson
    pronunciation: kah-lee-sohn
    english: calisson
    description: An iced sweet of almonds and candied melon on wafer.
    usualIngredients: [gluten, egg, tree_nuts, sulphites]
  croissant:
    target: croissant
    pronunciation: krwah-sahn
    english: croissant
    description: A flaky butter pastry glazed with egg.
    usualIngredients: [gluten, egg, milk]
  pain_au_chocolat:
    target: pain au chocolat
    pronunciation: pan oh shoh-koh-lah
    english: chocolate pastry
    description: Croissant dough round chocolate, called chocolatine in the south-west.
    usualIngredients: [gluten, egg, soy, milk]
  pain_aux_raisins:
    target: pain aux raisins
    pronunciation: pan oh reh-zan
    english: raisin swirl
    description: A pastry spiral with custard and raisins.
    usualIngredients: [gluten, egg, milk, sulphites]
  chausson_aux_pommes:
    target: chausson aux pommes
    pronunciation: shoh-sohn oh pom
    english: apple turnover
    description: Puff pastry filled with stewed apple.
    usualIngredients: [gluten, egg, milk]
  brioche:
    target: brioche
    pronunciation: bree-yosh
    english: brioche
    description: A soft, slightly sweet bread made with butter and eggs.
    usualIngredients: [gluten, egg, milk]
Drinks:
  cafe_allonge:
    target: café allongé
    pronunciation: kah-fay ah-lohn-zhay
    english: long black coffee
    description: An espresso made with extra water.
  cafe_creme:
    target: café crème
    pronunciation: kah-fay krehm
    english: white coffee
    description: Espresso with hot milk, or with a pot of cream in Switzerland.
    usualIngredients: [milk]
  cafe_noisette:
    target: café noisette
    pronunciation: kah-fay nwah-zeht
    english: espresso with milk
    description: An espresso with a dash of milk, named for its colour.
    usualIngredients: [milk]
  deca:
    target: déca
    pronunciation: day-kah
    english: decaf
    description: Decaffeinated espresso.
  infusion:
    target: infusion
    pronunciation: an-few-zyohn
    english: herbal tea
    description: A tea of herbs such as verbena, lime flower or mint.
  chocolat_chaud:
    target: chocolat chaud
    pronunciation: shoh-koh-lah shoh
    english: hot chocolate
    description: Hot milk with chocolate or cocoa.
    usualIngredients: [soy, milk]
  citron_presse:
    target: citron pressé
    pronunciation: see-trohn preh-say
    english: fresh lemon juice
    description: Squeezed lemon, with water and sugar for you to add.
  diabolo:
    target: diabolo
    pronunciation: dyah-boh-loh
    english: lemonade with syrup
    description: Fizzy lemonade with mint or grenadine syrup.
  menthe_a_l_eau:
    target: menthe à l’eau
    pronunciation: mahnt ah loh
    english: mint cordial
    description: Green mint syrup with cold water.
  carafe_d_eau:
    target: carafe d’eau
    pronunciation: kah-rahf doh
    english: jug of tap water
    description: Tap water, which comes free with a meal in France.
  biere_pression:
    target: bière pression
    pronunciation: byehr preh-syohn
    english: draught beer
    description: Beer from the tap.
    usualIngredients: [gluten, alcohol]
  biere_blanche:
    target: bière blanche
    pronunciation: byehr blahnsh
    english: wheat beer
    description: A pale, cloudy beer, often with lemon.
    usualIngredients: [gluten, alcohol]
  panache:
    target: panaché
    pronunciation: pah-nah-shay
    english: shandy
    description: Lager mixed with lemonade.
    usualIngredients: [gluten, alcohol]
  monaco:
    target: monaco
    pronunciation: moh-nah-koh
    english: shandy with grenadine
    description: Lager with lemonade and red syrup.
    usualIngredients: [gluten, alcohol]
  gueuze:
    target: gueuze
    pronunciation: guhz
    english: sour beer
    description: A sharp, sparkling Belgian beer.
    usualIngredients: [gluten, alcohol]
  kriek:
    target: kriek
    pronunciation: kreek
    english: cherry beer
    description: A Belgian beer fermented with cherries.
    usualIngredients: [gluten, alcohol]
  cidre:
    target: cidre
    pronunciation: seedr
    english: cider
    description: Sparkling cider, either dry, brut, or sweet, doux.
    usualIngredients: [sulphites, alcohol]
  vin_rouge:
    target: vin rouge
    pronunciation: van roozh
    english: red wine
    description: Red wine by the glass, jug or bottle.
    usualIngredients: [sulphites, alcohol]
  vin_blanc:
    target: vin blanc
    pronunciation: van blahn
    english: white wine
    description: White wine, either dry, sec, or sweet, moelleux.
    usualIngredients: [sulphites, alcohol]
  rose:
    target: rosé
    pronunciation: roh-zay
    english: rosé wine
    description: Chilled pink wine, usually dry.
    usualIngredients: [sulphites, alcohol]
  coupe_de_champagne:
    target: coupe de champagne
    pronunciation: koop duh shahn-pahny
    english: glass of champagne
    description: One glass of champagne.
    usualIngredients: [sulphites, alcohol]
  cremant:
    target: crémant
    pronunciation: kray-mahn
    english: sparkling wine
    description: Wine made like champagne in another region.
    usualIngredients: [sulphites, alcohol]
  vin_chaud:
    target: vin chaud
    pronunciation: van shoh
    english: mulled wine
    description: Hot wine with sugar and spices.
    usualIngredients: [sulphites, alcohol]
  kir:
    target: kir
    pronunciation: keer
    english: kir
    description: White wine with blackcurrant liqueur.
    usualIngredients: [sulphites, alcohol]
  pastis:
    target: pastis
    pronunciation: pahs-tees
    english: aniseed spirit
    description: A strong aperitif that turns cloudy with water.
    usualIngredients: [alcohol]
  calvados:
    target: calvados
    pronunciation: kahl-vah-dohs
    english: apple brandy
    description: A strong Normandy spirit.
    usualIngredients: [alcohol]
  cognac:
    target: cognac
    pronunciation: koh-nyahk
    english: cognac
    description: Grape brandy, drunk after a meal.
    usualIngredients: [alcohol]
  eau_de_vie:
    target: eau-de-vie
    pronunciation: oh duh vee
    english: fruit brandy
    description: A strong clear spirit of pear, plum or other fruit.
    usualIngredients: [alcohol]
  genepi:
    target: génépi
    pronunciation: zhay-nay-pee
    english: Alpine liqueur
    description: A sweet, strong liqueur of mountain herbs.
    usualIngredients: [alcohol]
Cooking terms:
  bleu:
    target: bleu
    pronunciation: bluh
    english: very rare
    description: Meat seared outside and raw inside.
    usualIngredients: [meat]
  saignant:
    target: saignant
    pronunciation: seh-nyahn
    english: rare
    description: Meat that is red inside.
    usualIngredients: [meat]
  a_point:
    target: à point
    pronunciation: ah pwan
    english: medium
    description: Meat that is still pink inside, often rarer than in Britain.
    usualIngredients: [meat]
  bien_cuit:
    target: bien cuit
    pronunciation: byan kwee
    english: well done
    description: Meat cooked right through.
    usualIngredients: [meat]
  cru:
    target: cru
    pronunciation: krew
    english: raw
    description: Not cooked at all.
  mi_cuit:
    target: mi-cuit
    pronunciation: mee kwee
    english: half-cooked
    description: Lightly cooked and still soft or raw in the middle.
  grille:
    target: grillé
    pronunciation: gree-yay
    english: grilled
    description: Cooked on a grill.
  poele:
    target: poêlé
    pronunciation: pwah-lay
    english: pan-fried
    description: Fried in a pan, usually in butter.
    usualIngredients: [milk]
  roti:
    target: rôti
    pronunciation: roh-tee
    english: roast
    description: Cooked in the oven.
  braise:
    target: braisé
    pronunciation: breh-zay
    english: braised
    description: Slowly cooked in stock or wine.
    usualIngredients: [celery, sulphites, meat, alcohol]
  poche:
    target: poché
    pronunciation: poh-shay
    english: poached
    description: Gently cooked in water or stock.
    usualIngredients: [celery]
  a_la_vapeur:
    target: à la vapeur
    pronunciation: ah lah vah-puhr
    english: steamed
    description: Cooked in steam.
  frit:
    target: frit
    pronunciation: free
    english: deep-fried
    description: Cooked in hot oil or fat.
  pane:
    target: pané
    pronunciation: pah-nay
    english: breaded
    description: Coated in egg and breadcrumbs.
    usualIngredients: [gluten, egg]
  fume:
    target: fumé
    pronunciation: few-may
    english: smoked
    description: Cured over smoke.
  farci:
    target: farci
    pronunciation: fahr-see
    english: stuffed
    description: Filled, usually with minced pork and bread.
    usualIngredients: [gluten, egg, milk, meat, pork]
  confit:
    target: confit
    pronunciation: kohn-fee
    english: preserved
    description: Slowly cooked in fat, oil or sugar.
  gratine:
    target: gratiné
    pronunciation: grah-tee-nay
    english: browned on top
    description: Grilled under cheese or breadcrumbs.
    usualIngredients: [gluten, milk]
  flambe:
    target: flambé
    pronunciation: flahn-bay
    english: flambéed
    description: Doused in spirits and set alight.
    usualIngredients: [alcohol]
  en_croute:
    target: en croûte
    pronunciation: ahn kroot
    english: in a crust
    description: Baked in pastry or a coating.
    usualIngredients: [gluten, egg, milk]
  en_papillote:
    target: en papillote
    pronunciation: ahn pah-pee-yot
    english: in a parcel
    description: Baked in paper or foil.
  meuniere:
    target: meunière
    pronunciation: muh-nyehr
    english: floured and fried
    description: Floured and fried in butter, with lemon.
    usualIngredients: [gluten, milk]
  a_la_provencale:
    target: à la provençale
    pronunciation: ah lah proh-vahn-sahl
    english: Provençal style
    description: With tomato, garlic, herbs and olive oil.
  a_la_normande:
    target: à la normande
    pronunciation: ah lah nor-mahnd
    english: Normandy style
    description: With cream and cider or apple brandy.
    usualIngredients: [milk, sulphites, alcohol]
  forestiere:
    target: forestière
    pronunciation: foh-rehs-tyehr
    english: with mushrooms
    description: With mushrooms, and usually bacon and cream.
    usualIngredients: [milk, sulphites, meat, pork, alcohol]
  persillade:
    target: persillade
    pronunciation: pehr-see-yahd
    english: garlic and parsley
    description: Chopped garlic and parsley, often in butter.
    usualIngredients: [milk]
  sauce_bearnaise:
    target: sauce béarnaise
    pronunciation: sohs bay-ahr-nehz
    english: béarnaise sauce
    description: A warm sauce of butter, egg yolk and tarragon.
    usualIngredients: [egg, milk, sulphites, alcohol]
  sauce_hollandaise:
    target: sauce hollandaise
    pronunciation: sohs oh-lahn-dehz
    english: hollandaise sauce
    description: A warm sauce of butter, egg yolk and lemon.
    usualIngredients: [egg, milk]
  beurre_blanc:
    target: beurre blanc
    pronunciation: buhr blahn
    english: butter sauce
    description: Butter whisked into white wine and shallots.
    usualIngredients: [milk, sulphites, alcohol]
  bechamel:
    target: béchamel
    pronunciation: bay-shah-mehl
    english: white sauce
    description: Milk thickened with butter and flour.
    usualIngredients: [gluten, milk]
  sauce_au_poivre:
    target: sauce au poivre
    pronunciation: sohs oh pwahvr
    english: pepper sauce
    description: Peppercorns, cream, brandy and meat stock.
    usualIngredients: [gluten, milk, celery, sulphites, meat, alcohol]
  sauce_bordelaise:
    target: sauce bordelaise
    pronunciation: sohs bor-duh-lehz
    english: red wine sauce
    description: Red wine, shallots, meat stock and bone marrow.
    usualIngredients: [gluten, milk, celery, sulphites, meat, offal, alcohol]
  sauce_gribiche:
    target: sauce gribiche
    pronunciation: sohs gree-beesh
    english: egg and caper sauce
    description: A cold sauce of boiled egg, mustard and gherkins.
    usualIngredients: [egg, mustard, sulphites]
  rouille:
    target: rouille
    pronunciation: rooy
    english: spicy mayonnaise
    description: A garlic, chilli and saffron sauce for fish soup.
    usualIngredients: [gluten, egg, fish, mustard]
  vinaigrette:
    target: vinaigrette
    pronunciation: vee-neh-greht
    english: dressing
    description: Oil, wine vinegar and mustard.
    usualIngredients: [mustard, sulphites]
  creme_anglaise:
    target: crème anglaise
    pronunciation: krehm ahn-glehz
    english: custard
    description: Thin, cold vanilla custard.
    usualIngredients: [egg, milk]
  chantilly:
    target: chantilly
    pronunciation: shahn-tee-yee
    english: whipped cream
    description: Sweetened whipped cream.
    usualIngredients: [milk]
  praline:
    target: praliné
    pronunciation: prah-lee-nay
    english: nut paste
    description: Caramelised hazelnuts and almonds, ground to a paste.
    usualIngredients: [tree_nuts]
On the menu:
  entree:
    target: entrée
    pronunciation: ahn-tray
    english: starter
    description: The first course, not the main one.
  plat_du_jour:
    target: plat du jour
    pronunciation: plah dew zhoor
    english: dish of the day
    description: Today’s main course, usually at lunchtime.
  formule:
    target: formule
    pronunciation: for-mewl
    english: fixed-price meal
    description: Two or three items for a fixed price.
  menu_degustation:
    target: menu dégustation
    pronunciation: muh-new day-gews-tah-syohn
    english: tasting menu
    description: Many small courses chosen by the chef.
  fait_maison:
    target: fait maison
    pronunciation: feh meh-zohn
    english: homemade
    description: Cooked on the premises from raw ingredients.
  garniture_au_choix:
    target: garniture au choix
    pronunciation: gahr-nee-tewr oh shwah
    english: choice of side
    description: You pick the side dish.
  selon_arrivage:
    target: selon arrivage
    pronunciation: suh-lohn ah-ree-vahzh
    english: subject to availability
    description: What is served, and often its price, changes from day to day.
  pichet:
    target: pichet
    pronunciation: pee-sheh
    english: jug
    description: House wine in a jug, usually a quarter or half a litre.
    usualIngredients: [sulphites, alcohol]
