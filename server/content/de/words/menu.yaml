Soups:
  tagessuppe:
    target: Tagessuppe
    english: soup of the day
    description: Changes daily, so ask what is in it.
  rinderbruehe:
    target: Rinderbrühe
    english: beef broth
    description: Clear stock made from beef and root vegetables.
    usualIngredients: [meat, celery]
  huehnersuppe:
    target: Hühnersuppe
    english: chicken soup
    description: Clear broth with chicken, vegetables and noodles.
    usualIngredients: [meat, celery, gluten, egg]
  frittatensuppe:
    target: Frittatensuppe
    english: pancake soup
    description: Austrian beef broth with strips of pancake.
    usualIngredients: [meat, celery, gluten, egg, milk]
  flaedlesuppe:
    target: Flädlesuppe
    english: pancake soup
    description: Swabian beef broth with strips of pancake.
    usualIngredients: [meat, celery, gluten, egg, milk]
  leberknoedelsuppe:
    target: Leberknödelsuppe
    english: liver dumpling soup
    description: Beef broth with a dumpling of liver and bread.
    usualIngredients: [meat, offal, pork, celery, gluten, egg, milk]
  griessnockerlsuppe:
    target: Grießnockerlsuppe
    english: semolina dumpling soup
    description: Beef broth with soft semolina dumplings.
    usualIngredients: [meat, celery, gluten, egg, milk]
  kaspressknoedelsuppe:
    target: Kaspressknödelsuppe
    english: cheese dumpling soup
    description: Beef broth with a flat, fried bread and cheese dumpling.
    usualIngredients: [meat, celery, gluten, egg, milk]
  gulaschsuppe:
    target: Gulaschsuppe
    english: goulash soup
    description: Thick beef soup with paprika and potato.
    usualIngredients: [meat, celery, gluten]
  kartoffelsuppe:
    target: Kartoffelsuppe
    english: potato soup
    description: Thick soup, usually with bacon or sliced sausage.
    usualIngredients: [meat, pork, celery, milk]
  erbsensuppe:
    target: Erbsensuppe
    english: pea soup
    description: Thick split pea soup with bacon or sausage.
    usualIngredients: [meat, pork, celery, mustard]
  linseneintopf:
    target: Linseneintopf
    english: lentil stew
    description: Lentils and root vegetables with bacon or sausage.
    usualIngredients: [meat, pork, celery]
  kuerbiscremesuppe:
    target: Kürbiscremesuppe
    english: pumpkin soup
    description: Smooth soup with cream, often topped with seed oil.
    usualIngredients: [milk, celery]
  spargelcremesuppe:
    target: Spargelcremesuppe
    english: asparagus soup
    description: White asparagus soup thickened with flour and cream.
    usualIngredients: [milk, gluten, egg, celery, alcohol, sulphites]
  zwiebelsuppe:
    target: Zwiebelsuppe
    english: onion soup
    description: Onions in beef stock and wine, with cheese on toast.
    usualIngredients: [meat, celery, gluten, milk, alcohol, sulphites]
  buendner_gerstensuppe:
    target: Bündner Gerstensuppe
    english: Grisons barley soup
    description: Creamy Swiss soup of barley, vegetables and cured meat.
    usualIngredients: [gluten, milk, meat, pork, celery]
  basler_mehlsuppe:
    target: Basler Mehlsuppe
    english: Basel flour soup
    description: Browned flour, stock and wine, topped with cheese.
    usualIngredients: [gluten, milk, meat, celery, alcohol, sulphites]
  soljanka:
    target: Soljanka
    english: solyanka
    description: Sharp eastern German soup of sausage, peppers and gherkins, with soured cream.
    usualIngredients: [meat, pork, milk, celery, mustard]
  hochzeitssuppe:
    target: Hochzeitssuppe
    english: wedding soup
    description: Chicken broth with meatballs, noodles and egg custard.
    usualIngredients: [meat, pork, gluten, egg, milk, celery]
  ochsenschwanzsuppe:
    target: Ochsenschwanzsuppe
    english: oxtail soup
    description: Rich beef soup, usually with wine or sherry.
    usualIngredients: [meat, celery, gluten, alcohol, sulphites]
  hamburger_aalsuppe:
    target: Hamburger Aalsuppe
    english: Hamburg eel soup
    description: Sweet and sour ham broth with eel, dried fruit and dumplings.
    usualIngredients: [fish, meat, pork, celery, gluten, egg, sulphites, milk, alcohol]
  eintopf:
    target: Eintopf
    english: stew
    description: A meal in one pot, usually vegetables with meat or sausage.
    usualIngredients: [meat, pork, celery]
Cold dishes and snacks:
  brotzeit:
    target: Brotzeit
    english: cold platter
    description: Bavarian board of bread, cold meats and cheese.
    usualIngredients: [gluten, meat, pork, milk, mustard, offal]
  brettljause:
    target: Brettljause
    english: cold platter
    description: Austrian board of cured pork, cheese, horseradish and bread.
    usualIngredients: [gluten, meat, pork, milk, sulphites, egg, mustard, offal]
  aufschnitt:
    target: Aufschnitt
    english: cold cuts
    description: Assorted sliced sausage and ham.
    usualIngredients: [meat, pork, mustard, celery, tree_nuts]
  obatzda:
    target: Obatzda
    english: spiced cheese spread
    description: Camembert mashed with butter, paprika and often beer.
    usualIngredients: [milk, gluten, alcohol]
  liptauer:
    target: Liptauer
    english: paprika cheese spread
    description: Curd cheese with paprika, mustard, capers and often anchovy.
    usualIngredients: [milk, mustard, fish]
  handkaese_mit_musik:
    target: Handkäse mit Musik
    english: marinated cheese
    description: Pungent sour-milk cheese in vinegar, oil and raw onion.
    usualIngredients: [milk, sulphites]
  halver_hahn:
    target: Halver Hahn
    english: cheese roll
    description: A Cologne rye roll with Gouda and mustard, despite a name that suggests chicken.
    usualIngredients: [gluten, milk, mustard]
  mettbroetchen:
    target: Mettbrötchen
    english: raw pork roll
    description: A roll spread with raw minced pork and onion.
    usualIngredients: [gluten, meat, pork]
  tatar:
    target: Tatar
    english: steak tartare
    description: Raw minced beef with raw egg yolk and often anchovy.
    usualIngredients: [meat, egg, mustard, fish]
  wurstsalat:
    target: Wurstsalat
    english: sausage salad
    description: Strips of cold sausage with onion and vinegar, sometimes with cheese.
    usualIngredients: [meat, pork, mustard, celery, milk, sulphites]
  strammer_max:
    target: Strammer Max
    english: ham and egg on bread
    description: Buttered bread with ham and a fried egg.
    usualIngredients: [gluten, meat, pork, egg, milk]
  suelze:
    target: Sülze
    english: brawn
    description: Pieces of pork set in jelly, served cold.
    usualIngredients: [meat, pork, offal, celery, egg, mustard, sulphites]
  schmalzbrot:
    target: Schmalzbrot
    english: bread and dripping
    description: Rye bread spread with lard and crackling.
    usualIngredients: [gluten, meat, pork]
  buendnerfleisch:
    target: Bündnerfleisch
    english: air-dried beef
    description: Swiss cured beef, sliced very thin.
    usualIngredients: [meat]
  schwarzwaelder_schinken:
    target: Schwarzwälder Schinken
    english: Black Forest ham
    description: Raw ham, cured and smoked.
    usualIngredients: [meat, pork]
  flammkuchen:
    target: Flammkuchen
    english: tarte flambée
    description: Very thin crust baked with soured cream, onion and bacon.
    usualIngredients: [gluten, milk, meat, pork]
  zwiebelkuchen:
    target: Zwiebelkuchen
    english: onion tart
    description: Warm tart of onions, egg, cream and bacon.
    usualIngredients: [gluten, egg, milk, meat, pork]
  doener:
    target: Döner
    english: doner kebab
    description: Flatbread with spit-roasted meat, salad and yoghurt sauce.
    usualIngredients: [gluten, meat, milk, egg, sesame, soy, celery, mustard]
  gemischter_salat:
    target: Gemischter Salat
    english: mixed salad
    description: Leaves and dressed vegetables, sometimes with potato salad underneath.
    usualIngredients: [mustard, sulphites, celery, milk]
  feldsalat:
    target: Feldsalat
    english: lamb’s lettuce
    description: Small dark leaves, often with bacon and croutons.
    usualIngredients: [mustard, meat, pork, gluten, sulphites]
  vogerlsalat:
    target: Vogerlsalat
    english: lamb’s lettuce
    description: The Austrian name, often served over potato salad.
    usualIngredients: [mustard, meat, celery, sulphites]
  nuesslisalat:
    target: Nüsslisalat
    english: lamb’s lettuce
    description: The Swiss name, usually with egg, bacon and a creamy dressing.
    usualIngredients: [egg, meat, pork, mustard, milk]
  kaeferbohnensalat:
    target: Käferbohnensalat
    english: runner bean salad
    description: Large Styrian beans with onion, vinegar and pumpkin seed oil.
    usualIngredients: [sulphites]
  radi:
    target: Radi
    english: white radish
    description: Cut in a spiral and salted, as a snack with beer.
  ruehrei:
    target: Rührei
    english: scrambled eggs
    description: Cooked in butter, sometimes with bacon.
    usualIngredients: [egg, milk]
  spiegelei:
    target: Spiegelei
    english: fried egg
    description: Fried on one side with a runny yolk.
    usualIngredients: [egg, milk]
  bauernfruehstueck:
    target: Bauernfrühstück
    english: farmer’s omelette
    description: Fried potatoes, bacon and onion set in egg.
    usualIngredients: [egg, meat, pork, milk]
  birchermueesli:
    target: Birchermüesli
    english: Bircher muesli
    description: Soaked oats with grated apple, yoghurt and nuts.
    usualIngredients: [gluten, milk, tree_nuts]
Sausages:
  bratwurst:
    target: Bratwurst
    english: grilled sausage
    description: Pork sausage, served with mustard in a roll or on a plate.
    usualIngredients: [meat, pork, mustard, gluten, celery]
  currywurst:
    target: Currywurst
    english: curried sausage
    description: Sliced pork sausage in ketchup sauce with curry powder.
    usualIngredients: [meat, pork, mustard, celery]
  weisswurst:
    target: Weißwurst
    english: white sausage
    description: Poached veal and pork sausage, peeled and eaten with sweet mustard.
    usualIngredients: [meat, pork, mustard, celery]
  bockwurst:
    target: Bockwurst
    english: boiled sausage
    description: Thick, lightly smoked pork sausage.
    usualIngredients: [meat, pork, mustard, celery]
  wiener_wuerstchen:
    target: Wiener Würstchen
    english: frankfurters
    description: Thin smoked sausages heated in water.
    usualIngredients: [meat, pork, mustard, celery]
  frankfurter_wuerstel:
    target: Frankfurter Würstel
    english: frankfurters
    description: The Austrian name for thin pork and beef sausages.
    usualIngredients: [meat, pork, mustard, celery]
  nuernberger_rostbratwuerste:
    target: Nürnberger Rostbratwürste
    english: Nuremberg sausages
    description: Finger-sized grilled pork sausages with marjoram.
    usualIngredients: [meat, pork, mustard]
  thueringer_rostbratwurst:
    target: Thüringer Rostbratwurst
    english: Thuringian sausage
    description: Long, herby pork sausage grilled over charcoal.
    usualIngredients: [meat, pork, mustard]
  saure_zipfel:
    target: Saure Zipfel
    english: soused sausages
    description: Pork sausages poached with onion, vinegar and wine.
    usualIngredients: [meat, pork, alcohol, sulphites, mustard, celery]
  kaesekrainer:
    target: Käsekrainer
    english: cheese sausage
    description: Austrian smoked pork sausage with melting cheese inside.
    usualIngredients: [meat, pork, milk, mustard, celery]
  burenwurst:
    target: Burenwurst
    english: coarse boiled sausage
    description: Viennese sausage of pork, beef and bacon.
    usualIngredients: [meat, pork, mustard]
  bosna:
    target: Bosna
    english: spiced hot dog
    description: Pork sausages in toasted bread with onion and curry powder.
    usualIngredients: [meat, pork, gluten, mustard]
  cervelat:
    target: Cervelat
    english: cervelat
    description: Short Swiss smoked sausage of beef and pork.
    usualIngredients: [meat, pork]
  kalbsbratwurst:
    target: Kalbsbratwurst
    english: veal sausage
    description: Pale Swiss sausage made with veal, pork fat and milk.
    usualIngredients: [meat, pork, milk]
  blutwurst:
    target: Blutwurst
    english: black pudding
    description: Sausage of pig’s blood and fat.
    usualIngredients: [meat, pork, offal, gluten]
  blunzen:
    target: Blunzen
    english: black pudding
    description: Austrian blood sausage with bread in the mixture.
    usualIngredients: [meat, pork, offal, gluten, milk]
  leberwurst:
    target: Leberwurst
    english: liver sausage
    description: Soft pork liver spread.
    usualIngredients: [meat, pork, offal, milk, mustard]
  leberkaese:
    target: Leberkäse
    english: meat loaf
    description: A hot slice of finely minced, baked pork and beef.
    usualIngredients: [meat, pork, mustard, celery]
  fleischkaese:
    target: Fleischkäse
    english: meat loaf
    description: Another name for Leberkäse, which may include liver.
    usualIngredients: [meat, pork, offal, mustard, celery]
  landjaeger:
    target: Landjäger
    english: dried sausage
    description: Flat, chewy, smoked beef and pork sausage.
    usualIngredients: [meat, pork]
  pinkel:
    target: Pinkel
    english: groat sausage
    description: Smoked northern sausage of bacon and oats, served with kale.
    usualIngredients: [meat, pork, gluten]
  knipp:
    target: Knipp
    english: fried groat sausage
    description: Bremen hash of oats, pork and offal.
    usualIngredients: [meat, pork, offal, gluten]
  frikadelle:
    target: Frikadelle
    english: meat patty
    description: Fried pork and beef mince with bread and egg.
    usualIngredients: [meat, pork, gluten, egg, mustard, milk]
  bulette:
    target: Bulette
    english: meat patty
    description: Berlin’s name for the fried pork and beef patty.
    usualIngredients: [meat, pork, gluten, egg, mustard, milk]
  fleischpflanzerl:
    target: Fleischpflanzerl
    english: meat patty
    description: Bavaria’s name for the fried pork and beef patty.
    usualIngredients: [meat, pork, gluten, egg, mustard, milk]
Meat dishes:
  wiener_schnitzel:
    target: Wiener Schnitzel
    english: veal schnitzel
    description: Thin veal in breadcrumbs, fried in butter or lard.
    usualIngredients: [meat, gluten, egg, milk, pork]
  schnitzel_wiener_art:
    target: Schnitzel Wiener Art
    english: pork schnitzel
    description: Thin breaded cutlet, usually of pork.
    usualIngredients: [meat, pork, gluten, egg, milk]
  jaegerschnitzel:
    target: Jägerschnitzel
    english: schnitzel with mushrooms
    description: Pork cutlet in a creamy mushroom sauce.
    usualIngredients: [meat, pork, gluten, egg, milk, celery, alcohol, sulphites]
  rahmschnitzel:
    target: Rahmschnitzel
    english: schnitzel in cream sauce
    description: Pork or veal cutlet with a cream sauce.
    usualIngredients: [meat, pork, gluten, milk, celery, alcohol, sulphites]
  paprikaschnitzel:
    target: Paprikaschnitzel
    english: schnitzel with peppers
    description: Pork cutlet in a sauce of sweet peppers.
    usualIngredients: [meat, pork, gluten, egg, celery, milk]
  cordon_bleu:
    target: Cordon bleu
    english: cordon bleu
    description: Breaded veal or pork stuffed with ham and cheese.
    usualIngredients: [meat, pork, gluten, egg, milk]
  schweinebraten:
    target: Schweinebraten
    english: roast pork
    description: Sliced roast in a gravy often made with beer.
    usualIngredients: [meat, pork, gluten, celery, alcohol, mustard]
  krustenbraten:
    target: Krustenbraten
    english: roast pork with crackling
    description: Served in beer gravy with a dumpling.
    usualIngredients: [meat, pork, gluten, celery, alcohol, egg, milk]
  schweinshaxe:
    target: Schweinshaxe
    english: pork knuckle
    description: A whole roasted knuckle with crackling and beer gravy.
    usualIngredients: [meat, pork, gluten, celery, alcohol]
  stelze:
    target: Stelze
    english: pork knuckle
    description: Austrian roast knuckle with mustard and horseradish.
    usualIngredients: [meat, pork, mustard, gluten, alcohol, sulphites, celery]
  eisbein:
    target: Eisbein
    english: boiled pork knuckle
    description: Cured and boiled, served with sauerkraut and pease pudding.
    usualIngredients: [meat, pork, celery, mustard]
  schaeufele:
    target: Schäufele
    english: pork shoulder
    description: Roasted with beer gravy in Franconia, cured and boiled in Baden.
    usualIngredients: [meat, pork, gluten, celery, alcohol]
  kasseler:
    target: Kasseler
    english: smoked pork chop
    description: Cured pork loin, usually with sauerkraut.
    usualIngredients: [meat, pork]
  spanferkel:
    target: Spanferkel
    english: suckling pig
    description: Roast young pig with crackling and gravy.
    usualIngredients: [meat, pork, gluten, celery, alcohol]
  sauerbraten:
    target: Sauerbraten
    english: marinated pot roast
    description: Beef, or sometimes horse, soured in vinegar and wine.
    usualIngredients: [meat, gluten, celery, alcohol, sulphites, milk, pork]
  rinderroulade:
    target: Rinderroulade
    english: beef roulade
    description: Braised beef rolled round bacon, gherkin and mustard.
    usualIngredients: [meat, pork, mustard, celery, gluten, alcohol, sulphites]
  zwiebelrostbraten:
    target: Zwiebelrostbraten
    english: steak with onions
    description: Sirloin in wine gravy under fried onions.
    usualIngredients: [meat, gluten, celery, alcohol, sulphites, milk, mustard]
  tafelspitz:
    target: Tafelspitz
    english: boiled beef
    description: Rump simmered in broth, with apple horseradish and chive sauce.
    usualIngredients: [meat, celery, gluten, egg, milk, sulphites, mustard]
  gulasch:
    target: Gulasch
    english: goulash
    description: Beef or pork stewed with onions and paprika.
    usualIngredients: [meat, pork, gluten, celery, alcohol, sulphites]
  fiakergulasch:
    target: Fiakergulasch
    english: coachman’s goulash
    description: Beef goulash with a sausage, fried egg and gherkin.
    usualIngredients: [meat, pork, gluten, egg, mustard, celery]
  koenigsberger_klopse:
    target: Königsberger Klopse
    english: meatballs in caper sauce
    description: Poached meatballs, made with anchovy, in a cream sauce.
    usualIngredients: [meat, pork, gluten, egg, milk, fish, celery, mustard, alcohol, sulphites]
  kohlroulade:
    target: Kohlroulade
    english: stuffed cabbage
    description: Cabbage leaves round minced pork and beef.
    usualIngredients: [meat, pork, gluten, egg, mustard, celery, milk]
  hackbraten:
    target: Hackbraten
    english: meat loaf
    description: Baked pork and beef mince in gravy.
    usualIngredients: [meat, pork, gluten, egg, milk, mustard, celery]
  faschierte_laibchen:
    target: Faschierte Laibchen
    english: meat patties
    description: Austrian patties of pork and beef, usually with mash.
    usualIngredients: [meat, pork, gluten, egg, milk, mustard]
  zuercher_geschnetzeltes:
    target: Zürcher Geschnetzeltes
    english: Zurich-style veal
    description: Strips of veal, sometimes with kidney, in wine and cream.
    usualIngredients: [meat, offal, milk, alcohol, sulphites, gluten, celery]
  berner_platte:
    target: Berner Platte
    english: Bernese platter
    description: Boiled meats, tongue and sausages on sauerkraut and beans.
    usualIngredients: [meat, pork, offal, celery, alcohol, sulphites]
  luzerner_chuegelipastete:
    target: Luzerner Chügelipastete
    english: Lucerne vol-au-vent
    description: Pastry case of meatballs, mushrooms and raisins in sauce.
    usualIngredients: [meat, pork, gluten, egg, milk, alcohol, sulphites, celery]
  schlachtplatte:
    target: Schlachtplatte
    english: butcher’s platter
    description: Boiled pork, black pudding and liver sausage with sauerkraut.
    usualIngredients: [meat, pork, offal, mustard]
  saumagen:
    target: Saumagen
    english: stuffed pig’s stomach
    description: Palatinate slices of pork and potato cooked in a stomach.
    usualIngredients: [meat, pork, offal, egg]
  himmel_und_erde:
    target: Himmel und Erde
    english: black pudding with apple mash
    description: Mashed potato and apple with fried blood sausage.
    usualIngredients: [meat, pork, offal, milk, gluten]
  labskaus:
    target: Labskaus
    english: sailor’s hash
    description: Corned beef, potato and beetroot with herring and a fried egg.
    usualIngredients: [meat, fish, egg, mustard]
  gruenkohl_mit_pinkel:
    target: Grünkohl mit Pinkel
    english: kale with sausage
    description: Winter kale stewed with lard, smoked pork and groat sausage.
    usualIngredients: [meat, pork, gluten, mustard]
  tiroler_groestl:
    target: Tiroler Gröstl
    english: Tyrolean hash
    description: Fried potatoes, meat and bacon under a fried egg.
    usualIngredients: [meat, pork, egg, milk]
  bauernschmaus:
    target: Bauernschmaus
    english: farmer’s platter
    description: Roast and smoked pork, sausage, sauerkraut and a dumpling.
    usualIngredients: [meat, pork, gluten, egg, milk, mustard, celery]
  beuschel:
    target: Beuschel
    english: lung ragout
    description: Veal lung and heart in a sour cream sauce.
    usualIngredients: [meat, offal, gluten, milk, celery, mustard, fish, alcohol, sulphites]
  saure_kutteln:
    target: Saure Kutteln
    english: tripe in sour sauce
    description: Swabian strips of tripe with vinegar and wine.
    usualIngredients: [meat, offal, gluten, alcohol, sulphites, celery]
  leber_berliner_art:
    target: Leber Berliner Art
    english: Berlin-style liver
    description: Fried calf’s liver with apple and onion.
    usualIngredients: [meat, offal, gluten, milk]
  backhendl:
    target: Backhendl
    english: fried chicken
    description: Austrian chicken pieces in breadcrumbs.
    usualIngredients: [meat, gluten, egg, milk, pork]
  brathendl:
    target: Brathendl
    english: roast chicken
    description: Half a chicken from the spit, basted with butter.
    usualIngredients: [meat, milk]
  huehnerfrikassee:
    target: Hühnerfrikassee
    english: chicken fricassee
    description: Chicken and vegetables in a white sauce, with rice.
    usualIngredients: [meat, gluten, milk, celery, egg, alcohol, sulphites]
  gaensebraten:
    target: Gänsebraten
    english: roast goose
    description: Usually with red cabbage, dumplings and gravy.
    usualIngredients: [meat, gluten, celery, alcohol, sulphites, egg, milk]
  entenbraten:
    target: Entenbraten
    english: roast duck
    description: Usually with red cabbage and a dumpling.
    usualIngredients: [meat, gluten, celery, alcohol, sulphites, egg, milk]
  rehruecken:
    target: Rehrücken
    english: saddle of venison
    description: Roast roe deer in a wine and cream sauce.
    usualIngredients: [meat, milk, celery, alcohol, sulphites, pork, gluten]
  hirschgulasch:
    target: Hirschgulasch
    english: venison stew
    description: Red deer stewed in red wine.
    usualIngredients: [meat, gluten, celery, alcohol, sulphites, pork, milk]
  rehpfeffer:
    target: Rehpfeffer
    english: jugged venison
    description: Swiss marinated venison in a sauce thickened with blood.
    usualIngredients: [meat, pork, offal, gluten, celery, alcohol, sulphites, milk]
  maultaschen:
    target: Maultaschen
    english: Swabian ravioli
    description: Large pasta pockets of meat and spinach, in broth or fried.
    usualIngredients: [meat, pork, gluten, egg, celery, milk]
  grillteller:
    target: Grillteller
    english: mixed grill
    description: Several meats and a sausage, with herb butter.
    usualIngredients: [meat, pork, milk, mustard]
Meats and cuts:
  schwein:
    target: Schwein
    english: pork
    description: Meat from the pig.
    usualIngredients: [meat, pork]
  rind:
    target: Rind
    english: beef
    description: Meat from cattle.
    usualIngredients: [meat]
  kalb:
    target: Kalb
    english: veal
    description: Meat from the calf.
    usualIngredients: [meat]
  lamm:
    target: Lamm
    english: lamb
    description: Meat from the young sheep.
    usualIngredients: [meat]
  haehnchen:
    target: Hähnchen
    english: chicken
    description: The usual word in Germany.
    usualIngredients: [meat]
  poulet:
    target: Poulet
    english: chicken
    description: The usual word in Switzerland.
    usualIngredients: [meat]
  pute:
    target: Pute
    english: turkey
    description: Often served as a cutlet or in strips.
    usualIngredients: [meat]
  ente:
    target: Ente
    english: duck
    description: Usually roasted.
    usualIngredients: [meat]
  gans:
    target: Gans
    english: goose
    description: Roasted in November and December.
    usualIngredients: [meat]
  wild:
    target: Wild
    english: game
    description: Usually venison or boar.
    usualIngredients: [meat]
  reh:
    target: Reh
    english: roe deer
    description: Mild, tender venison.
    usualIngredients: [meat]
  hirsch:
    target: Hirsch
    english: red deer
    description: Dark, strong venison.
    usualIngredients: [meat]
  wildschwein:
    target: Wildschwein
    english: wild boar
    description: Dark game meat from the wild pig.
    usualIngredients: [meat, pork]
  gams:
    target: Gams
    english: chamois
    description: Alpine game with a strong flavour.
    usualIngredients: [meat]
  kaninchen:
    target: Kaninchen
    english: rabbit
    description: Usually braised.
    usualIngredients: [meat]
  pferd:
    target: Pferd
    english: horse
    description: Found on some Swiss and Rhineland menus.
    usualIngredients: [meat]
  hackfleisch:
    target: Hackfleisch
    english: mince
    description: Often pork and beef mixed.
    usualIngredients: [meat, pork]
  faschiertes:
    target: Faschiertes
    english: mince
    description: The Austrian word, usually for pork and beef mixed.
    usualIngredients: [meat, pork]
  geselchtes:
    target: Geselchtes
    english: smoked pork
    description: Austrian cured and smoked meat.
    usualIngredients: [meat, pork]
  kotelett:
    target: Kotelett
    english: chop
    description: On the bone, and pork unless stated.
    usualIngredients: [meat, pork]
  lende:
    target: Lende
    english: loin
    description: A lean cut of pork or beef.
    usualIngredients: [meat, pork]
  lungenbraten:
    target: Lungenbraten
    english: fillet
    description: The Austrian word for tenderloin of beef or pork, despite the name.
    usualIngredients: [meat, pork]
  beiried:
    target: Beiried
    english: sirloin
    description: The Austrian word for this cut of beef.
    usualIngredients: [meat]
  rumpsteak:
    target: Rumpsteak
    english: sirloin steak
    description: Beef steak with an edge of fat, often with herb butter.
    usualIngredients: [meat, milk]
  keule:
    target: Keule
    english: leg
    description: The leg of a bird, lamb or game animal.
    usualIngredients: [meat]
  rippchen:
    target: Rippchen
    english: ribs
    description: Pork ribs, or in Frankfurt a cured chop.
    usualIngredients: [meat, pork]
  baeckchen:
    target: Bäckchen
    english: cheeks
    description: Beef or pork cheeks braised in wine.
    usualIngredients: [meat, pork, alcohol, sulphites, celery]
  leber:
    target: Leber
    english: liver
    description: Usually from veal or pork.
    usualIngredients: [meat, offal, pork]
  nieren:
    target: Nieren
    english: kidneys
    description: Usually from veal or pork.
    usualIngredients: [meat, offal, pork]
  zunge:
    target: Zunge
    english: tongue
    description: Usually boiled beef tongue.
    usualIngredients: [meat, offal]
  bries:
    target: Bries
    english: sweetbreads
    description: The thymus gland of a calf.
    usualIngredients: [meat, offal]
  grammeln:
    target: Grammeln
    english: pork crackling
    description: Austrian crisp bits left from rendering lard.
    usualIngredients: [meat, pork]
Fish:
  forelle:
    target: Forelle
    english: trout
    description: Freshwater fish, usually served whole.
    usualIngredients: [fish]
  forelle_muellerin:
    target: Forelle Müllerin
    english: trout meunière
    description: Floured and fried in butter, often with almonds.
    usualIngredients: [fish, gluten, milk, tree_nuts]
  forelle_blau:
    target: Forelle blau
    english: poached trout
    description: Simmered with vinegar and wine, served with butter.
    usualIngredients: [fish, milk, sulphites, alcohol, celery]
  saibling:
    target: Saibling
    english: char
    description: Delicate Alpine fish related to trout.
    usualIngredients: [fish]
  zander:
    target: Zander
    english: pike-perch
    description: Mild, white freshwater fish.
    usualIngredients: [fish]
  hecht:
    target: Hecht
    english: pike
    description: Lean, bony freshwater fish.
    usualIngredients: [fish]
  karpfen:
    target: Karpfen
    english: carp
    description: Rich pond fish, fried or poached.
    usualIngredients: [fish]
  wels:
    target: Wels
    english: catfish
    description: Firm freshwater fish, also called Waller.
    usualIngredients: [fish]
  felchen:
    target: Felchen
    english: whitefish
    description: Mild lake fish, called Renke in Bavaria.
    usualIngredients: [fish]
  eglifilets:
    target: Eglifilets
    english: perch fillets
    description: Small Swiss lake fillets, floured and fried in butter.
    usualIngredients: [fish, gluten, milk]
  lachs:
    target: Lachs
    english: salmon
    description: Grilled, poached or smoked.
    usualIngredients: [fish]
  kabeljau:
    target: Kabeljau
    english: cod
    description: White sea fish, also called Dorsch.
    usualIngredients: [fish]
  seelachs:
    target: Seelachs
    english: coley
    description: White sea fish, despite a name that suggests salmon.
    usualIngredients: [fish]
  scholle:
    target: Scholle
    english: plaice
    description: Flatfish, in Hamburg usually floured and fried with bacon.
    usualIngredients: [fish, meat, pork, gluten, milk]
  rotbarsch:
    target: Rotbarsch
    english: redfish
    description: Firm, white sea fish.
    usualIngredients: [fish]
  heilbutt:
    target: Heilbutt
    english: halibut
    description: Rich flatfish, often smoked.
    usualIngredients: [fish]
  aal:
    target: Aal
    english: eel
    description: Oily fish, usually smoked.
    usualIngredients: [fish]
  matjes:
    target: Matjes
    english: young herring
    description: Raw, mild, brined fillets, often in a cream sauce.
    usualIngredients: [fish, milk, egg, mustard]
  bismarckhering:
    target: Bismarckhering
    english: pickled herring
    description: Fillets in vinegar with onion.
    usualIngredients: [fish, mustard]
  rollmops:
    target: Rollmops
    english: rollmop
    description: Pickled herring rolled round a gherkin.
    usualIngredients: [fish, mustard]
  brathering:
    target: Brathering
    english: fried pickled herring
    description: Floured, fried, marinated and eaten cold.
    usualIngredients: [fish, gluten, mustard]
  backfisch:
    target: Backfisch
    english: battered fish
    description: Deep-fried fillet with remoulade.
    usualIngredients: [fish, gluten, egg, milk, mustard]
  fischbroetchen:
    target: Fischbrötchen
    english: fish roll
    description: A roll with herring or fried fish, onion and sauce.
    usualIngredients: [fish, gluten, egg, mustard, milk]
  steckerlfisch:
    target: Steckerlfisch
    english: fish on a stick
    description: Whole mackerel grilled over charcoal.
    usualIngredients: [fish]
  pannfisch:
    target: Pannfisch
    english: fish in mustard sauce
    description: Hamburg fried fish with potatoes and bacon.
    usualIngredients: [fish, mustard, milk, gluten, meat, pork, celery]
  nordseekrabben:
    target: Nordseekrabben
    english: brown shrimps
    description: Tiny, peeled North Sea shrimps.
    usualIngredients: [crustaceans]
  garnelen:
    target: Garnelen
    english: prawns
    description: Called Crevetten in Switzerland.
    usualIngredients: [crustaceans]
  flusskrebse:
    target: Flusskrebse
    english: crayfish
    description: Small freshwater shellfish.
    usualIngredients: [crustaceans]
  miesmuscheln:
    target: Miesmuscheln
    english: mussels
    description: Usually steamed with white wine and vegetables.
    usualIngredients: [molluscs, alcohol, sulphites, celery, milk]
  tintenfisch:
    target: Tintenfisch
    english: squid
    description: Often served as battered rings.
    usualIngredients: [molluscs, gluten, egg]
Dumplings and cheese:
  spaetzle:
    target: Spätzle
    english: egg noodles
    description: Soft, irregular noodles tossed in butter.
    usualIngredients: [gluten, egg, milk]
  kaesespaetzle:
    target: Käsespätzle
    english: cheese noodles
    description: Egg noodles with melted cheese and fried onions.
    usualIngredients: [gluten, egg, milk]
  kasnocken:
    target: Kasnocken
    english: cheese dumplings
    description: Tiny Austrian dumplings fried with strong cheese.
    usualIngredients: [gluten, egg, milk]
  knoepfli:
    target: Knöpfli
    english: button noodles
    description: Small, round Swiss egg noodles.
    usualIngredients: [gluten, egg, milk]
  schupfnudeln:
    target: Schupfnudeln
    english: potato noodles
    description: Finger-shaped and fried, often with sauerkraut and bacon.
    usualIngredients: [gluten, egg, milk, meat, pork]
  semmelknoedel:
    target: Semmelknödel
    english: bread dumpling
    description: Made from stale rolls, milk and egg.
    usualIngredients: [gluten, egg, milk]
  kartoffelknoedel:
    target: Kartoffelknödel
    english: potato dumpling
    description: Large and springy, often with croutons inside.
    usualIngredients: [gluten, egg, sulphites, milk]
  kloesse:
    target: Klöße
    english: dumplings
    description: The central and northern word, usually for potato dumplings.
    usualIngredients: [gluten, egg, sulphites, milk]
  speckknoedel:
    target: Speckknödel
    english: bacon dumpling
    description: Tyrolean bread dumpling with cured pork.
    usualIngredients: [gluten, egg, milk, meat, pork]
  spinatknoedel:
    target: Spinatknödel
    english: spinach dumplings
    description: Bread dumplings with brown butter and cheese.
    usualIngredients: [gluten, egg, milk]
  serviettenknoedel:
    target: Serviettenknödel
    english: sliced bread dumpling
    description: Steamed as a roll and cut in slices.
    usualIngredients: [gluten, egg, milk]
  schlutzkrapfen:
    target: Schlutzkrapfen
    english: Tyrolean ravioli
    description: Filled with spinach and curd cheese, in brown butter.
    usualIngredients: [gluten, egg, milk]
  kaerntner_kasnudeln:
    target: Kärntner Kasnudeln
    english: Carinthian ravioli
    description: Filled with curd cheese, potato and mint.
    usualIngredients: [gluten, egg, milk]
  krautfleckerl:
    target: Krautfleckerl
    english: cabbage pasta
    description: Pasta squares with cabbage browned in lard or butter.
    usualIngredients: [gluten, egg, milk, meat, pork]
  eiernockerl:
    target: Eiernockerl
    english: dumplings with egg
    description: Small flour dumplings fried with scrambled egg.
    usualIngredients: [gluten, egg, milk]
  aelplermagronen:
    target: Älplermagronen
    english: Alpine macaroni
    description: Pasta, potato, cheese, cream and often bacon, with apple sauce.
    usualIngredients: [gluten, egg, milk, meat, pork]
  capuns:
    target: Capuns
    english: chard parcels
    description: Grisons dough and cured meat rolled in leaves, in creamy stock.
    usualIngredients: [gluten, egg, milk, meat, pork, celery]
  pizokel:
    target: Pizokel
    english: Grisons noodles
    description: Soft noodles, often of buckwheat, with cheese and bacon.
    usualIngredients: [gluten, buckwheat, egg, milk, meat, pork]
  heidensterz:
    target: Heidensterz
    english: buckwheat crumble
    description: Styrian buckwheat meal with lard and crackling.
    usualIngredients: [buckwheat, meat, pork]
  kaesefondue:
    target: Käsefondue
    english: cheese fondue
    description: Cheese melted with wine and kirsch, with bread to dip.
    usualIngredients: [milk, alcohol, sulphites, gluten]
  fondue_chinoise:
    target: Fondue chinoise
    english: meat fondue
    description: Thin meat that you cook in broth, with dips.
    usualIngredients: [meat, celery, egg, mustard, milk]
  raclette:
    target: Raclette
    english: raclette
    description: Melted cheese with potatoes and pickles.
    usualIngredients: [milk, mustard, sulphites]
  kaeseschnitte:
    target: Käseschnitte
    english: Swiss cheese on toast
    description: Bread soaked in wine and baked with cheese, often with ham.
    usualIngredients: [gluten, milk, alcohol, sulphites, egg, meat, pork]
  chaeschueechli:
    target: Chäschüechli
    english: cheese tartlet
    description: Small Swiss tart of cheese and egg.
    usualIngredients: [gluten, egg, milk]
  bergkaese:
    target: Bergkäse
    english: mountain cheese
    description: Strong, hard cheese, often from raw milk.
    usualIngredients: [milk]
Vegetables and sides:
  pommes:
    target: Pommes
    english: chips
    description: Deep-fried potatoes, with ketchup or mayonnaise on request.
  bratkartoffeln:
    target: Bratkartoffeln
    english: fried potatoes
    description: Sliced and fried, usually with bacon and onion.
    usualIngredients: [meat, pork, milk]
  salzkartoffeln:
    target: Salzkartoffeln
    english: boiled potatoes
    description: Peeled and boiled in salted water.
  pellkartoffeln:
    target: Pellkartoffeln
    english: potatoes in their skins
    description: Boiled, and often served with herb curd cheese.
    usualIngredients: [milk]
  kartoffelpueree:
    target: Kartoffelpüree
    english: mashed potato
    description: Made with milk and butter.
    usualIngredients: [milk]
  kartoffelstock:
    target: Kartoffelstock
    english: mashed potato
    description: The Swiss word, made with milk and butter.
    usualIngredients: [milk]
  kartoffelsalat:
    target: Kartoffelsalat
    english: potato salad
    description: With mayonnaise in the north and meat stock in the south, often with bacon.
    usualIngredients: [meat, pork, egg, mustard, celery, sulphites]
  erdaepfelsalat:
    target: Erdäpfelsalat
    english: potato salad
    description: Austrian, dressed with beef stock, vinegar and onion.
    usualIngredients: [meat, mustard, celery, sulphites]
  erdaepfel:
    target: Erdäpfel
    english: potatoes
    description: The Austrian word.
  reibekuchen:
    target: Reibekuchen
    english: potato fritters
    description: Grated potato cakes with apple sauce, also called Kartoffelpuffer.
    usualIngredients: [gluten, egg]
  roesti:
    target: Rösti
    english: rösti
    description: Swiss cake of grated potato fried in butter or lard.
    usualIngredients: [milk, meat, pork]
  kroketten:
    target: Kroketten
    english: croquettes
    description: Breaded, deep-fried mashed potato.
    usualIngredients: [gluten, egg, milk]
  sauerkraut:
    target: Sauerkraut
    english: sauerkraut
    description: Fermented cabbage, often cooked with bacon and wine.
    usualIngredients: [meat, pork, alcohol, sulphites]
  rotkohl:
    target: Rotkohl
    english: red cabbage
    description: Braised with apple, and often with lard and wine.
    usualIngredients: [meat, pork, alcohol, sulphites]
  blaukraut:
    target: Blaukraut
    english: red cabbage
    description: The southern word, often braised with lard and wine.
    usualIngredients: [meat, pork, alcohol, sulphites]
  krautsalat:
    target: Krautsalat
    english: cabbage salad
    description: Shredded cabbage with vinegar and caraway, often with bacon.
    usualIngredients: [meat, pork, sulphites]
  gurkensalat:
    target: Gurkensalat
    english: cucumber salad
    description: Thin slices with dill and often soured cream.
    usualIngredients: [milk]
  spargel:
    target: Spargel
    english: asparagus
    description: Usually white, with melted butter or hollandaise.
    usualIngredients: [milk, egg, alcohol, sulphites]
  rosenkohl:
    target: Rosenkohl
    english: Brussels sprouts
    description: Often tossed with butter and bacon.
    usualIngredients: [milk, meat, pork]
  wirsing:
    target: Wirsing
    english: savoy cabbage
    description: Often creamed, with bacon.
    usualIngredients: [milk, gluten, meat, pork, celery]
  kohlrabi:
    target: Kohlrabi
    english: kohlrabi
    description: Mild, turnip-like stem, often in a white sauce.
    usualIngredients: [milk, gluten]
  karfiol:
    target: Karfiol
    english: cauliflower
    description: The Austrian word for Blumenkohl.
  fisolen:
    target: Fisolen
    english: green beans
    description: The Austrian word.
  rueebli:
    target: Rüebli
    english: carrots
    description: The Swiss word.
  pfifferlinge:
    target: Pfifferlinge
    english: chanterelles
    description: Yellow wild mushrooms, often in cream.
    usualIngredients: [milk]
  eierschwammerl:
    target: Eierschwammerl
    english: chanterelles
    description: The Austrian word, often served in cream.
    usualIngredients: [milk]
  steinpilze:
    target: Steinpilze
    english: ceps
    description: Meaty wild mushrooms.
  leipziger_allerlei:
    target: Leipziger Allerlei
    english: Leipzig vegetables
    description: Young vegetables, classically with crayfish and small dumplings.
    usualIngredients: [crustaceans, milk, gluten, egg, celery]
  gruene_sosse:
    target: Grüne Soße
    english: green sauce
    description: Frankfurt’s cold herb and soured cream sauce, with eggs.
    usualIngredients: [milk, egg, mustard]
Ingredients and sauces:
  speck:
    target: Speck
    english: cured pork
    description: Fatty bacon, eaten raw in slices or diced into dishes.
    usualIngredients: [meat, pork]
  quark:
    target: Quark
    english: curd cheese
    description: Soft, fresh and slightly sour.
    usualIngredients: [milk]
  topfen:
    target: Topfen
    english: curd cheese
    description: The Austrian and Bavarian word for Quark.
    usualIngredients: [milk]
  paradeiser:
    target: Paradeiser
    english: tomatoes
    description: The eastern Austrian word.
  melanzani:
    target: Melanzani
    english: aubergine
    description: The Austrian word.
  kukuruz:
    target: Kukuruz
    english: sweetcorn
    description: The Austrian word.
  randen:
    target: Randen
    english: beetroot
    description: The Swiss word.
  peperoni:
    target: Peperoni
    english: peppers
    description: Hot chillies in Germany, but sweet peppers in Switzerland.
  baerlauch:
    target: Bärlauch
    english: wild garlic
    description: Spring leaves used in soups and sauces.
  meerrettich:
    target: Meerrettich
    english: horseradish
    description: Grated, or mixed with cream.
    usualIngredients: [milk, sulphites]
  kren:
    target: Kren
    english: horseradish
    description: The Austrian and Bavarian word.
    usualIngredients: [sulphites]
  preiselbeeren:
    target: Preiselbeeren
    english: lingonberries
    description: A tart jam served with schnitzel and game.
  kuerbiskernoel:
    target: Kürbiskernöl
    english: pumpkin seed oil
    description: Dark, nutty Styrian oil.
  remoulade:
    target: Remoulade
    english: remoulade
    description: Mayonnaise with gherkins, herbs and sometimes anchovy.
    usualIngredients: [egg, mustard, fish]
  bratensosse:
    target: Bratensoße
    english: gravy
    description: Made from meat juices, root vegetables and often wine.
    usualIngredients: [meat, pork, gluten, celery, alcohol, sulphites]
  schlagobers:
    target: Schlagobers
    english: whipped cream
    description: The Austrian word for Schlagsahne.
    usualIngredients: [milk]
  marillen:
    target: Marillen
    english: apricots
    description: The Austrian word.
  powidl:
    target: Powidl
    english: plum jam
    description: Thick, dark Austrian plum spread.
Bread:
  broetchen:
    target: Brötchen
    english: bread roll
    description: A crusty white roll.
    usualIngredients: [gluten]
  semmel:
    target: Semmel
    english: bread roll
    description: The Bavarian and Austrian word.
    usualIngredients: [gluten]
  weggli:
    target: Weggli
    english: milk roll
    description: A soft Swiss roll.
    usualIngredients: [gluten, milk, egg]
  brezel:
    target: Brezel
    english: pretzel
    description: Glazed and salted, and sometimes made with lard.
    usualIngredients: [gluten, milk, meat, pork]
  laugenstange:
    target: Laugenstange
    english: pretzel stick
    description: Pretzel dough baked as a long roll.
    usualIngredients: [gluten, milk, meat, pork]
  schwarzbrot:
    target: Schwarzbrot
    english: dark rye bread
    description: Dense and slightly sour.
    usualIngredients: [gluten]
  vollkornbrot:
    target: Vollkornbrot
    english: wholemeal bread
    description: Dense and often full of seeds.
    usualIngredients: [gluten, sesame]
  pumpernickel:
    target: Pumpernickel
    english: pumpernickel
    description: Very dark, slightly sweet rye bread.
    usualIngredients: [gluten]
  zopf:
    target: Zopf
    english: plaited loaf
    description: Soft white bread made with butter.
    usualIngredients: [gluten, milk, egg]
  gipfeli:
    target: Gipfeli
    english: croissant
    description: The Swiss word.
    usualIngredients: [gluten, milk, egg]
  kipferl:
    target: Kipferl
    english: crescent roll
    description: Austrian, and either plain or sweet.
    usualIngredients: [gluten, milk, egg]
  franzbroetchen:
    target: Franzbrötchen
    english: cinnamon pastry
    description: Hamburg’s flattened, buttery swirl.
    usualIngredients: [gluten, milk, egg]
Cakes and desserts:
  apfelstrudel:
    target: Apfelstrudel
    english: apple strudel
    description: Thin pastry round apples, raisins and often nuts and rum.
    usualIngredients: [gluten, milk, egg, tree_nuts, alcohol]
  topfenstrudel:
    target: Topfenstrudel
    english: curd cheese strudel
    description: Thin pastry round sweet curd cheese and raisins.
    usualIngredients: [gluten, milk, egg, alcohol]
  kaiserschmarrn:
    target: Kaiserschmarrn
    english: shredded pancake
    description: Thick, torn pancake with rum raisins and stewed fruit.
    usualIngredients: [gluten, milk, egg, alcohol, tree_nuts]
  palatschinken:
    target: Palatschinken
    english: pancakes
    description: Thin Austrian pancakes, usually rolled round jam.
    usualIngredients: [gluten, milk, egg]
  pfannkuchen:
    target: Pfannkuchen
    english: pancake
    description: A pancake in most places, but a jam doughnut in Berlin.
    usualIngredients: [gluten, milk, egg]
  germknoedel:
    target: Germknödel
    english: yeast dumpling
    description: Filled with plum jam, under butter and poppy seeds.
    usualIngredients: [gluten, milk, egg, alcohol]
  dampfnudel:
    target: Dampfnudel
    english: steamed bun
    description: Sweet yeast dumpling with custard.
    usualIngredients: [gluten, milk, egg]
  marillenknoedel:
    target: Marillenknödel
    english: apricot dumplings
    description: Whole apricots in dough, rolled in buttered crumbs.
    usualIngredients: [gluten, milk, egg]
  buchteln:
    target: Buchteln
    english: baked buns
    description: Filled with jam and served with custard.
    usualIngredients: [gluten, milk, egg]
  mohnnudeln:
    target: Mohnnudeln
    english: poppy seed noodles
    description: Noodles of potato dough with poppy seeds, sugar and butter.
    usualIngredients: [gluten, milk, egg]
  salzburger_nockerl:
    target: Salzburger Nockerl
    english: Salzburg soufflé
    description: Three sweet peaks of baked egg, for sharing.
    usualIngredients: [gluten, milk, egg]
  sachertorte:
    target: Sachertorte
    english: Sacher cake
    description: Chocolate cake with apricot jam and chocolate icing.
    usualIngredients: [gluten, milk, egg, soy, alcohol]
  linzer_torte:
    target: Linzer Torte
    english: Linz tart
    description: Spiced nut pastry with redcurrant jam.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  esterhazytorte:
    target: Esterházytorte
    english: Esterházy cake
    description: Layers of nut meringue and buttercream with brandy.
    usualIngredients: [gluten, milk, egg, tree_nuts, alcohol]
  schwarzwaelder_kirschtorte:
    target: Schwarzwälder Kirschtorte
    english: Black Forest gateau
    description: Chocolate sponge, cherries, cream and kirsch.
    usualIngredients: [gluten, milk, egg, alcohol, soy]
  zuger_kirschtorte:
    target: Zuger Kirschtorte
    english: Zug kirsch cake
    description: Kirsch-soaked sponge between layers of nut meringue.
    usualIngredients: [gluten, milk, egg, alcohol, tree_nuts]
  engadiner_nusstorte:
    target: Engadiner Nusstorte
    english: Engadine walnut tart
    description: Shortcrust filled with walnuts and caramel.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  rueeblitorte:
    target: Rüeblitorte
    english: carrot cake
    description: Swiss cake with ground nuts and often kirsch.
    usualIngredients: [gluten, egg, tree_nuts, alcohol]
  kaesekuchen:
    target: Käsekuchen
    english: cheesecake
    description: Sweet and baked in Germany, but a savoury tart in Switzerland.
    usualIngredients: [gluten, milk, egg]
  bienenstich:
    target: Bienenstich
    english: bee sting cake
    description: Yeast cake with custard and caramelised almonds.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  streuselkuchen:
    target: Streuselkuchen
    english: crumb cake
    description: Tray bake with a buttery topping.
    usualIngredients: [gluten, milk, egg]
  zwetschgenkuchen:
    target: Zwetschgenkuchen
    english: plum cake
    description: Tray bake covered with halved plums.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  donauwelle:
    target: Donauwelle
    english: Danube wave cake
    description: Marble cake with cherries, buttercream and chocolate.
    usualIngredients: [gluten, milk, egg, soy]
  frankfurter_kranz:
    target: Frankfurter Kranz
    english: Frankfurt ring cake
    description: Sponge and buttercream coated in nut brittle.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  eierschecke:
    target: Eierschecke
    english: Dresden custard cake
    description: Layers of curd cheese and baked custard.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  baumkuchen:
    target: Baumkuchen
    english: spit cake
    description: Fine layers, often with marzipan and rum, under chocolate.
    usualIngredients: [gluten, milk, egg, tree_nuts, alcohol, soy]
  gugelhupf:
    target: Gugelhupf
    english: ring cake
    description: Plain, marbled or with raisins and almonds.
    usualIngredients: [gluten, milk, egg, tree_nuts, alcohol]
  stollen:
    target: Stollen
    english: Christmas fruit loaf
    description: Buttery bread with rum-soaked fruit and almonds.
    usualIngredients: [gluten, milk, tree_nuts, alcohol, sulphites, egg]
  lebkuchen:
    target: Lebkuchen
    english: gingerbread
    description: Soft and spiced, usually with nuts.
    usualIngredients: [gluten, tree_nuts, egg, soy, milk]
  basler_laeckerli:
    target: Basler Läckerli
    english: Basel honey biscuits
    description: Hard and spiced, with almonds, peel and kirsch.
    usualIngredients: [gluten, tree_nuts, alcohol]
  berliner:
    target: Berliner
    english: jam doughnut
    description: Called Krapfen in the south and in Austria.
    usualIngredients: [gluten, milk, egg]
  nussecke:
    target: Nussecke
    english: nut wedge
    description: Shortcrust triangle with hazelnuts and chocolate.
    usualIngredients: [gluten, milk, egg, tree_nuts, soy]
  waehe:
    target: Wähe
    english: Swiss tart
    description: Flat tart of fruit or cheese in custard.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  rote_gruetze:
    target: Rote Grütze
    english: red berry compote
    description: Served cold with custard or cream.
    usualIngredients: [milk, egg, alcohol, sulphites]
  bayerische_creme:
    target: Bayerische Creme
    english: Bavarian cream
    description: Vanilla custard set with gelatine.
    usualIngredients: [milk, egg, meat, pork, alcohol]
  vermicelles:
    target: Vermicelles
    english: chestnut purée
    description: Swiss strands of sweet chestnut with kirsch, meringue and cream.
    usualIngredients: [milk, egg, alcohol]
  spaghettieis:
    target: Spaghettieis
    english: spaghetti ice cream
    description: Vanilla strands with cream, strawberry sauce and white chocolate.
    usualIngredients: [milk, egg, soy]
  eisbecher:
    target: Eisbecher
    english: sundae
    description: Ice cream with cream and a wafer, often with nuts.
    usualIngredients: [milk, egg, gluten, tree_nuts, soy]
Soft and hot drinks:
  mineralwasser:
    target: Mineralwasser
    english: mineral water
    description: Sparkling unless you ask for still.
  apfelschorle:
    target: Apfelschorle
    english: apple spritzer
    description: Apple juice with sparkling water.
  spezi:
    target: Spezi
    english: cola and orange
    description: Cola mixed with orangeade.
  almdudler:
    target: Almdudler
    english: herbal lemonade
    description: An Austrian fizzy drink.
  rivella:
    target: Rivella
    english: Rivella
    description: A Swiss fizzy drink made with whey.
    usualIngredients: [milk]
  holundersaft:
    target: Holundersaft
    english: elderflower or elderberry drink
    description: Usually elderflower cordial with water.
  suessmost:
    target: Süssmost
    english: apple juice
    description: The Swiss word for fresh apple juice.
  milchkaffee:
    target: Milchkaffee
    english: milky coffee
    description: A large cup, half of it hot milk.
    usualIngredients: [milk]
  melange:
    target: Melange
    english: Viennese milky coffee
    description: Coffee with hot milk and foam.
    usualIngredients: [milk]
  verlaengerter:
    target: Verlängerter
    english: long coffee
    description: An Austrian espresso with extra water, with milk on the side.
    usualIngredients: [milk]
  kleiner_brauner:
    target: Kleiner Brauner
    english: espresso with cream
    description: An Austrian single shot with a jug of cream.
    usualIngredients: [milk]
  einspaenner:
    target: Einspänner
    english: coffee with whipped cream
    description: Black coffee in a glass under cream.
    usualIngredients: [milk]
  cafe_creme:
    target: Café crème
    english: Swiss coffee
    description: A long coffee with cream on the side.
    usualIngredients: [milk]
  schale:
    target: Schale
    english: milky coffee
    description: The Swiss word.
    usualIngredients: [milk]
  eiskaffee:
    target: Eiskaffee
    english: ice cream coffee
    description: Cold coffee with vanilla ice cream and cream.
    usualIngredients: [milk, egg]
  kakao:
    target: Kakao
    english: hot chocolate
    description: Made with milk.
    usualIngredients: [milk, soy]
  fruechtetee:
    target: Früchtetee
    english: fruit tea
    description: A tart, red infusion.
  kinderpunsch:
    target: Kinderpunsch
    english: children’s punch
    description: Hot, spiced fruit juice.
Beer, wine and spirits:
  pils:
    target: Pils
    english: pilsner
    description: Pale, bitter lager.
    usualIngredients: [gluten, alcohol]
  helles:
    target: Helles
    english: pale lager
    description: Mild, malty southern lager.
    usualIngredients: [gluten, alcohol]
  dunkles:
    target: Dunkles
    english: dark lager
    description: Brown and malty.
    usualIngredients: [gluten, alcohol]
  weissbier:
    target: Weißbier
    english: wheat beer
    description: Cloudy and fruity, also called Weizen.
    usualIngredients: [gluten, alcohol]
  koelsch:
    target: Kölsch
    english: Cologne beer
    description: Pale and light, served in small glasses.
    usualIngredients: [gluten, alcohol]
  altbier:
    target: Altbier
    english: Düsseldorf beer
    description: Copper-coloured and bitter.
    usualIngredients: [gluten, alcohol]
  schwarzbier:
    target: Schwarzbier
    english: black lager
    description: Dark, dry and roasted.
    usualIngredients: [gluten, alcohol]
  kellerbier:
    target: Kellerbier
    english: unfiltered lager
    description: Cloudy, also called Zwickel.
    usualIngredients: [gluten, alcohol]
  maerzen:
    target: Märzen
    english: Märzen lager
    description: Amber in Germany, and the everyday pale lager in Austria.
    usualIngredients: [gluten, alcohol]
  bockbier:
    target: Bockbier
    english: bock
    description: Strong, sweetish lager.
    usualIngredients: [gluten, alcohol]
  rauchbier:
    target: Rauchbier
    english: smoked beer
    description: Bamberg’s beer from smoked malt.
    usualIngredients: [gluten, alcohol]
  berliner_weisse:
    target: Berliner Weiße
    english: Berlin sour beer
    description: Light wheat beer with red or green syrup.
    usualIngredients: [gluten, alcohol]
  gose:
    target: Gose
    english: Gose
    description: Leipzig’s sour wheat beer with salt and coriander.
    usualIngredients: [gluten, alcohol]
  radler:
    target: Radler
    english: shandy
    description: Beer with lemonade, called Alster in the north.
    usualIngredients: [gluten, alcohol]
  panache:
    target: Panaché
    english: shandy
    description: The Swiss word.
    usualIngredients: [gluten, alcohol]
  stange:
    target: Stange
    english: small draught beer
    description: The usual Swiss glass of lager.
    usualIngredients: [gluten, alcohol]
  seidl:
    target: Seidl
    english: small beer
    description: An Austrian glass of about a third of a litre.
    usualIngredients: [gluten, alcohol]
  kruegerl:
    target: Krügerl
    english: large beer
    description: A Viennese half litre.
    usualIngredients: [gluten, alcohol]
  mass:
    target: Maß
    english: litre of beer
    description: Served in a heavy mug.
    usualIngredients: [gluten, alcohol]
  riesling:
    target: Riesling
    english: Riesling
    description: Crisp white wine, from dry to sweet.
    usualIngredients: [alcohol, sulphites]
  gruener_veltliner:
    target: Grüner Veltliner
    english: Grüner Veltliner
    description: Austria’s dry, peppery white wine.
    usualIngredients: [alcohol, sulphites]
  silvaner:
    target: Silvaner
    english: Silvaner
    description: Franconia’s dry white wine.
    usualIngredients: [alcohol, sulphites]
  grauburgunder:
    target: Grauburgunder
    english: Pinot Gris
    description: Full, usually dry white wine.
    usualIngredients: [alcohol, sulphites]
  fendant:
    target: Fendant
    english: Chasselas
    description: Light, dry Swiss white wine.
    usualIngredients: [alcohol, sulphites]
  spaetburgunder:
    target: Spätburgunder
    english: Pinot Noir
    description: Light red wine.
    usualIngredients: [alcohol, sulphites]
  zweigelt:
    target: Zweigelt
    english: Zweigelt
    description: Fruity Austrian red wine.
    usualIngredients: [alcohol, sulphites]
  blaufraenkisch:
    target: Blaufränkisch
    english: Blaufränkisch
    description: Dark, spicy Austrian red wine.
    usualIngredients: [alcohol, sulphites]
  weinschorle:
    target: Weinschorle
    english: wine spritzer
    description: Wine with sparkling water.
    usualIngredients: [alcohol, sulphites]
  gespritzter:
    target: Gespritzter
    english: wine spritzer
    description: Austrian wine with soda, or in Frankfurt cider with soda.
    usualIngredients: [alcohol, sulphites]
  sekt:
    target: Sekt
    english: sparkling wine
    description: Often slightly sweet, even when labelled dry.
    usualIngredients: [alcohol, sulphites]
  federweisser:
    target: Federweißer
    english: new wine
    description: Cloudy and still fermenting, called Sturm in Austria.
    usualIngredients: [alcohol, sulphites]
  apfelwein:
    target: Apfelwein
    english: cider
    description: Frankfurt’s flat, tart cider.
    usualIngredients: [alcohol, sulphites]
  gluehwein:
    target: Glühwein
    english: mulled wine
    description: Hot, sweet and spiced.
    usualIngredients: [alcohol, sulphites]
  jagertee:
    target: Jagertee
    english: hunter’s tea
    description: Hot tea with rum and schnapps.
    usualIngredients: [alcohol, sulphites]
  obstler:
    target: Obstler
    english: fruit brandy
    description: Clear spirit from apples and pears.
    usualIngredients: [alcohol]
  kirschwasser:
    target: Kirschwasser
    english: kirsch
    description: Clear cherry spirit.
    usualIngredients: [alcohol]
  korn:
    target: Korn
    english: grain spirit
    description: Clear spirit from wheat or rye.
    usualIngredients: [alcohol, gluten]
  kraeuterlikoer:
    target: Kräuterlikör
    english: herbal liqueur
    description: Bittersweet, and drunk after a meal.
    usualIngredients: [alcohol]
  eierlikoer:
    target: Eierlikör
    english: advocaat
    description: Thick, sweet egg liqueur.
    usualIngredients: [alcohol, egg, milk]
Cooking terms:
  gebraten:
    target: gebraten
    english: fried or roasted
    description: Cooked in a pan or oven.
  gebacken:
    target: gebacken
    english: baked or deep-fried
    description: In Austria it usually means breaded and fried.
    usualIngredients: [gluten, egg]
  paniert:
    target: paniert
    english: breaded
    description: Coated in flour, egg and breadcrumbs.
    usualIngredients: [gluten, egg]
  gegrillt:
    target: gegrillt
    english: grilled
    description: Cooked over heat.
  gekocht:
    target: gekocht
    english: boiled
    description: Cooked in water or stock.
  geduenstet:
    target: gedünstet
    english: gently stewed
    description: Cooked in a little liquid.
  geschmort:
    target: geschmort
    english: braised
    description: Browned, then cooked slowly in sauce.
  geraeuchert:
    target: geräuchert
    english: smoked
    description: Cured in smoke.
  gepoekelt:
    target: gepökelt
    english: cured
    description: Preserved in brine.
  ueberbacken:
    target: überbacken
    english: gratinated
    description: Browned under cheese.
    usualIngredients: [milk]
  gefuellt:
    target: gefüllt
    english: stuffed
    description: Ask what the filling is.
  eingelegt:
    target: eingelegt
    english: pickled
    description: Kept in vinegar, brine or oil.
  roh:
    target: roh
    english: raw
    description: Served uncooked.
  hausgemacht:
    target: hausgemacht
    english: home-made
    description: Made on the premises.
  scharf:
    target: scharf
    english: spicy
    description: Hot with chilli, pepper or mustard.
  trocken:
    target: trocken
    english: dry
    description: Said of wine.
  lieblich:
    target: lieblich
    english: sweet
    description: Said of wine.
  vom_fass:
    target: vom Fass
    english: on draught
    description: Poured from the barrel.
  vorspeisen:
    target: Vorspeisen
    english: starters
    description: The first course.
  hauptgerichte:
    target: Hauptgerichte
    english: main courses
    description: Also headed Hauptspeisen.
  beilagen:
    target: Beilagen
    english: side dishes
    description: Sometimes ordered separately.
  nachspeisen:
    target: Nachspeisen
    english: desserts
    description: In Austria, cakes and puddings are Mehlspeisen.
  tagesgericht:
    target: Tagesgericht
    english: dish of the day
    description: Usually good value at lunchtime.
  menue:
    target: Menü
    english: set meal
    description: A fixed series of courses, not the list of dishes.
  gedeck:
    target: Gedeck
    english: cover charge
    description: In Austria, a charge for bread and the table setting.
