Soups and starters:
  erwtensoep:
    target: erwtensoep
    english: split pea soup
    description: Thick pea soup with pork, celeriac and smoked sausage.
    usualIngredients: [meat, pork, celery, gluten]
  snert:
    target: snert
    english: thick pea soup
    description: Pea soup left to thicken, with smoked sausage and often rye bread.
    usualIngredients: [meat, pork, celery, gluten]
  bruine_bonensoep:
    target: bruine bonensoep
    english: brown bean soup
    description: Thick bean soup with bacon or sausage.
    usualIngredients: [meat, pork, celery]
  tomatensoep:
    target: tomatensoep
    english: tomato soup
    description: Tomato soup, often with little meatballs and cream.
    usualIngredients: [meat, pork, celery, gluten, milk, egg]
  groentesoep:
    target: groentesoep
    english: vegetable soup
    description: Clear meat stock with vegetables, vermicelli and usually meatballs.
    usualIngredients: [meat, pork, celery, gluten, egg]
  kippensoep:
    target: kippensoep
    english: chicken soup
    description: Clear chicken soup with vermicelli.
    usualIngredients: [meat, celery, gluten, egg]
  mosterdsoep:
    target: mosterdsoep
    english: mustard soup
    description: Creamy wholegrain mustard soup with bacon bits.
    usualIngredients: [meat, pork, mustard, milk, gluten, celery]
  uiensoep:
    target: uiensoep
    english: onion soup
    description: Onions in beef stock, topped with cheese on toast.
    usualIngredients: [meat, gluten, milk, celery, alcohol, sulphites]
  aspergesoep:
    target: aspergesoep
    english: asparagus soup
    description: Creamy white asparagus soup, often with ham.
    usualIngredients: [meat, pork, milk, gluten, celery]
  champignonsoep:
    target: champignonsoep
    english: mushroom soup
    description: Creamy mushroom soup, often made with chicken stock.
    usualIngredients: [meat, milk, gluten, celery]
  pompoensoep:
    target: pompoensoep
    english: pumpkin soup
    description: Smooth pumpkin soup, usually with stock and cream.
    usualIngredients: [milk, celery, meat]
  preisoep:
    target: preisoep
    english: leek soup
    description: Leek and potato soup, often made with chicken stock.
    usualIngredients: [meat, milk, celery]
  ossenstaartsoep:
    target: ossenstaartsoep
    english: oxtail soup
    description: Dark beef soup with a dash of Madeira.
    usualIngredients: [meat, gluten, celery, alcohol, sulphites]
  vissoep:
    target: vissoep
    english: fish soup
    description: Soup of fish and shellfish with vegetables.
    usualIngredients: [fish, crustaceans, molluscs, celery, milk, alcohol, sulphites, gluten]
  kreeftensoep:
    target: kreeftensoep
    english: lobster bisque
    description: Creamy lobster soup with brandy.
    usualIngredients: [crustaceans, fish, milk, gluten, celery, alcohol, sulphites]
  dagsoep:
    target: dagsoep
    english: soup of the day
    description: The soup changes daily, so ask what is in it.
  carpaccio:
    target: carpaccio
    english: raw sliced beef
    description: Thin raw beef with cheese, pine nuts and truffle mayonnaise.
    usualIngredients: [meat, milk, egg, mustard, tree_nuts]
  garnalencocktail:
    target: garnalencocktail
    english: prawn cocktail
    description: Shrimps on lettuce in a pink sauce with a dash of whisky.
    usualIngredients: [crustaceans, egg, mustard, alcohol, milk]
  garnaalkroketten:
    target: garnaalkroketten
    english: shrimp croquettes
    description: Fried croquettes of brown shrimps in a creamy filling, a Belgian classic.
    usualIngredients: [crustaceans, fish, gluten, milk, egg, celery]
  kaaskroketten:
    target: kaaskroketten
    english: cheese croquettes
    description: Fried croquettes with a soft cheese filling.
    usualIngredients: [gluten, milk, egg]
  tomaat_garnaal:
    target: tomaat garnaal
    english: tomato with shrimps
    description: A cold Belgian dish of tomato stuffed with brown shrimps and mayonnaise.
    usualIngredients: [crustaceans, egg, mustard]
  huzarensalade:
    target: huzarensalade
    english: potato and beef salad
    description: Cold diced potato, beef and pickles in mayonnaise.
    usualIngredients: [meat, egg, mustard]
  pasteitje:
    target: pasteitje
    english: filled pastry case
    description: A puff pastry case filled with creamy chicken or veal.
    usualIngredients: [meat, gluten, milk, egg, celery]
  pate:
    target: paté
    english: pâté
    description: A coarse or smooth pork and liver pâté.
    usualIngredients: [meat, pork, offal, milk, egg, gluten, alcohol, sulphites]
  geitenkaassalade:
    target: geitenkaassalade
    english: goat’s cheese salad
    description: Warm goat’s cheese on leaves with honey and walnuts, often with bacon.
    usualIngredients: [milk, tree_nuts, mustard, meat, pork]
Main dishes:
  stamppot:
    target: stamppot
    english: vegetable mash
    description: Potatoes mashed with a vegetable, served with sausage, bacon and gravy.
    usualIngredients: [meat, pork, milk, gluten]
  boerenkoolstamppot:
    target: boerenkoolstamppot
    english: kale mash
    description: Kale and potato mash with smoked sausage.
    usualIngredients: [meat, pork, milk, gluten]
  zuurkoolstamppot:
    target: zuurkoolstamppot
    english: sauerkraut mash
    description: Sauerkraut and potato mash with bacon and sausage.
    usualIngredients: [meat, pork, milk, gluten]
  andijviestamppot:
    target: andijviestamppot
    english: endive mash
    description: Raw endive stirred into mash with bacon bits.
    usualIngredients: [meat, pork, milk, gluten]
  hutspot:
    target: hutspot
    english: carrot and onion mash
    description: Potato, carrot and onion mash with braised beef or sausage.
    usualIngredients: [meat, pork, milk, gluten]
  hete_bliksem:
    target: hete bliksem
    english: apple mash
    description: Potatoes mashed with apples, served with bacon.
    usualIngredients: [meat, pork, milk]
  hachee:
    target: hachee
    english: beef and onion stew
    description: Beef stewed with onions, vinegar and cloves.
    usualIngredients: [meat, gluten, milk, celery, sulphites]
  draadjesvlees:
    target: draadjesvlees
    english: slow-braised beef
    description: Beef braised in butter until it falls apart.
    usualIngredients: [meat, milk, gluten]
  zuurvlees:
    target: zuurvlees
    english: sweet and sour stew
    description: A Limburg stew of horse meat or beef with vinegar, syrup and gingerbread.
    usualIngredients: [meat, gluten, milk, sulphites]
  stoofvlees:
    target: stoofvlees
    english: Flemish beef stew
    description: Beef, or sometimes pork, stewed in dark beer with bread and mustard.
    usualIngredients: [meat, pork, gluten, alcohol, mustard, milk, celery]
  stoverij:
    target: stoverij
    english: Ghent beef stew
    description: Beef stewed in beer, traditionally with kidney or liver.
    usualIngredients: [meat, offal, gluten, alcohol, mustard, milk, celery]
  waterzooi:
    target: waterzooi
    english: creamy chicken or fish stew
    description: A Ghent dish of chicken or fish in a vegetable broth with cream and egg.
    usualIngredients: [meat, fish, milk, egg, celery, gluten]
  vol_au_vent:
    target: vol-au-vent
    english: chicken in puff pastry
    description: Chicken, meatballs and mushrooms in cream sauce in a pastry case.
    usualIngredients: [meat, pork, gluten, milk, egg, celery, alcohol, sulphites]
  koninginnenhapje:
    target: koninginnenhapje
    english: chicken vol-au-vent
    description: The Flemish name for creamy chicken and meatballs in puff pastry.
    usualIngredients: [meat, pork, gluten, milk, egg, celery, alcohol, sulphites]
  stoemp:
    target: stoemp
    english: Belgian vegetable mash
    description: Potato and vegetable mash, usually with sausage or bacon.
    usualIngredients: [meat, pork, milk]
  hutsepot:
    target: hutsepot
    english: Flemish hotpot
    description: Winter vegetables simmered with pork, mutton or beef.
    usualIngredients: [meat, pork, celery, mustard]
  witloof_met_hesp:
    target: witloof met hesp
    english: chicory and ham gratin
    description: Chicory rolled in ham and baked in cheese sauce.
    usualIngredients: [meat, pork, milk, gluten]
  konijn_met_pruimen:
    target: konijn met pruimen
    english: rabbit with prunes
    description: Rabbit braised in beer with prunes and bacon.
    usualIngredients: [meat, pork, gluten, alcohol, milk, mustard, sulphites]
  balletjes_in_tomatensaus:
    target: balletjes in tomatensaus
    english: meatballs in tomato sauce
    description: Pork and beef meatballs, usually with chips or mash.
    usualIngredients: [meat, pork, gluten, egg, milk, celery]
  frikadellen_met_krieken:
    target: frikadellen met krieken
    english: meatballs with cherries
    description: Flemish meatballs with warm sour cherries.
    usualIngredients: [meat, pork, gluten, egg, milk]
  gehaktbal:
    target: gehaktbal
    english: large meatball
    description: A big pork and beef meatball in gravy.
    usualIngredients: [meat, pork, gluten, egg, milk, mustard]
  blinde_vink:
    target: blinde vink
    english: veal olive
    description: Mince wrapped in a thin slice of veal or beef.
    usualIngredients: [meat, pork, gluten, egg, milk]
  slavink:
    target: slavink
    english: mince wrapped in bacon
    description: A fried roll of minced pork in bacon.
    usualIngredients: [meat, pork, gluten, milk, egg]
  vogelnestje:
    target: vogelnestje
    english: Scotch egg in sauce
    description: A boiled egg inside a meatball, with tomato sauce.
    usualIngredients: [meat, pork, egg, gluten, milk, celery]
  filet_americain:
    target: filet americain
    english: raw beef spread
    description: Raw minced beef in a seasoned mayonnaise.
    usualIngredients: [meat, egg, mustard, fish, gluten, soy, celery]
  schnitzel:
    target: schnitzel
    english: breaded cutlet
    description: A thin pork or veal cutlet fried in breadcrumbs.
    usualIngredients: [meat, pork, gluten, egg, milk]
  asperges_op_vlaamse_wijze:
    target: asperges op Vlaamse wijze
    english: Flemish asparagus
    description: White asparagus with chopped egg, melted butter and parsley.
    usualIngredients: [egg, milk]
  kapucijners_met_spek:
    target: kapucijners met spek
    english: field peas with bacon
    description: Brown peas with bacon, onions and piccalilli.
    usualIngredients: [meat, pork, mustard, gluten]
  balkenbrij:
    target: balkenbrij
    english: pork and buckwheat loaf
    description: Fried slices of a loaf made from pork scraps and buckwheat.
    usualIngredients: [meat, pork, offal, buckwheat, gluten]
  kaasfondue:
    target: kaasfondue
    english: cheese fondue
    description: Cheese melted with wine, with bread for dipping.
    usualIngredients: [milk, gluten, alcohol, sulphites]
Meat:
  biefstuk:
    target: biefstuk
    english: steak
    description: Lean beef steak, usually fried in butter.
    usualIngredients: [meat, milk]
  ossenhaas:
    target: ossenhaas
    english: fillet of beef
    description: The most tender cut of beef.
    usualIngredients: [meat]
  entrecote:
    target: entrecote
    english: sirloin steak
    description: A beef steak with an edge of fat.
    usualIngredients: [meat]
  kogelbiefstuk:
    target: kogelbiefstuk
    english: lean round steak
    description: A lean steak from the hind leg.
    usualIngredients: [meat]
  sukade:
    target: sukade
    english: braising steak
    description: Beef shoulder, cooked slowly.
    usualIngredients: [meat]
  rosbief:
    target: rosbief
    english: roast beef
    description: Rare roast beef, often sliced cold.
    usualIngredients: [meat]
  tartaar:
    target: tartaar
    english: minced steak
    description: Lean minced beef, served raw or barely fried.
    usualIngredients: [meat, egg, mustard]
  kalfsoester:
    target: kalfsoester
    english: veal medallion
    description: A small veal steak, not an oyster.
    usualIngredients: [meat]
  kalfswang:
    target: kalfswang
    english: veal cheek
    description: Slowly braised veal cheek.
    usualIngredients: [meat]
  zwezerik:
    target: zwezerik
    english: sweetbreads
    description: A calf’s gland, usually fried.
    usualIngredients: [meat, offal, gluten, milk]
  kalfslever:
    target: kalfslever
    english: calf’s liver
    description: Sliced liver, often fried with bacon and onions.
    usualIngredients: [meat, pork, offal, gluten, milk]
  niertjes:
    target: niertjes
    english: kidneys
    description: Veal or lamb kidneys.
    usualIngredients: [meat, offal]
  ossentong:
    target: ossentong
    english: ox tongue
    description: Boiled tongue, in Flanders usually in Madeira sauce.
    usualIngredients: [meat, offal, gluten, milk, alcohol, sulphites, celery]
  varkenshaas:
    target: varkenshaas
    english: pork fillet
    description: Lean, tender pork.
    usualIngredients: [meat, pork]
  varkenswangetjes:
    target: varkenswangetjes
    english: pork cheeks
    description: Pork cheeks, often braised in beer.
    usualIngredients: [meat, pork, gluten, alcohol, milk, mustard, celery]
  karbonade:
    target: karbonade
    english: pork chop
    description: A chop in the Netherlands; Flemish karbonaden are a beef and beer stew.
    usualIngredients: [meat, pork, gluten, alcohol, mustard, milk]
  kotelet:
    target: kotelet
    english: chop
    description: A chop on the bone, usually pork.
    usualIngredients: [meat, pork]
  speklap:
    target: speklap
    english: pork belly slice
    description: A thick fried slice of pork belly.
    usualIngredients: [meat, pork]
  buikspek:
    target: buikspek
    english: pork belly
    description: Fatty pork, usually slow-cooked.
    usualIngredients: [meat, pork]
  spekjes:
    target: spekjes
    english: bacon bits
    description: Small fried cubes of bacon.
    usualIngredients: [meat, pork]
  beenham:
    target: beenham
    english: ham on the bone
    description: Warm sliced ham, often with mustard sauce.
    usualIngredients: [meat, pork, mustard]
  hesp:
    target: hesp
    english: ham
    description: The Flemish word for ham.
    usualIngredients: [meat, pork]
  hammetje:
    target: hammetje
    english: ham hock
    description: A whole pork knuckle, often with mustard sauce.
    usualIngredients: [meat, pork, mustard, milk]
  ribbetjes:
    target: ribbetjes
    english: spare ribs
    description: Marinated pork ribs.
    usualIngredients: [meat, pork, soy, gluten, mustard]
  gehakt:
    target: gehakt
    english: mince
    description: Minced meat, often half pork and half beef.
    usualIngredients: [meat, pork]
  rookworst:
    target: rookworst
    english: smoked sausage
    description: A ring of smoked pork sausage.
    usualIngredients: [meat, pork]
  braadworst:
    target: braadworst
    english: frying sausage
    description: A fresh sausage, usually pork.
    usualIngredients: [meat, pork, gluten]
  bloedworst:
    target: bloedworst
    english: black pudding
    description: Blood sausage, often fried with apple.
    usualIngredients: [meat, pork, offal, gluten]
  witte_pens:
    target: witte pens
    english: white pudding
    description: A soft Flemish pork sausage made with milk and bread.
    usualIngredients: [meat, pork, milk, gluten, egg]
  zwarte_pens:
    target: zwarte pens
    english: Flemish black pudding
    description: Blood sausage, served with apple sauce.
    usualIngredients: [meat, pork, offal, gluten, milk]
  leverworst:
    target: leverworst
    english: liver sausage
    description: Soft pork liver sausage, served cold.
    usualIngredients: [meat, pork, offal]
  ossenworst:
    target: ossenworst
    english: raw beef sausage
    description: Spiced raw beef sausage from Amsterdam.
    usualIngredients: [meat, mustard]
  droge_worst:
    target: droge worst
    english: dried sausage
    description: Cured pork sausage, with cloves in the north.
    usualIngredients: [meat, pork]
  rookvlees:
    target: rookvlees
    english: smoked beef
    description: Thin slices of salted, smoked beef or horse meat.
    usualIngredients: [meat]
  kopvlees:
    target: kopvlees
    english: brawn
    description: Pig’s head meat set in jelly.
    usualIngredients: [meat, pork, offal, celery, mustard]
  lamsrack:
    target: lamsrack
    english: rack of lamb
    description: Lamb ribs, roasted pink.
    usualIngredients: [meat]
  lamsbout:
    target: lamsbout
    english: leg of lamb
    description: Roast leg of lamb.
    usualIngredients: [meat]
  kipfilet:
    target: kipfilet
    english: chicken breast
    description: Boneless chicken, hot or sliced cold.
    usualIngredients: [meat]
  kippendij:
    target: kippendij
    english: chicken thigh
    description: Dark chicken meat, usually boneless.
    usualIngredients: [meat]
  kalkoen:
    target: kalkoen
    english: turkey
    description: Turkey, usually the breast.
    usualIngredients: [meat]
  eendenborst:
    target: eendenborst
    english: duck breast
    description: Duck breast, usually pink.
    usualIngredients: [meat]
  eendenlever:
    target: eendenlever
    english: duck liver
    description: Usually foie gras.
    usualIngredients: [meat, offal]
  parelhoen:
    target: parelhoen
    english: guinea fowl
    description: A bird like a gamier chicken.
    usualIngredients: [meat]
  fazant:
    target: fazant
    english: pheasant
    description: A game bird served in autumn and winter.
    usualIngredients: [meat]
  hert:
    target: hert
    english: venison
    description: Red deer, as a steak or stew.
    usualIngredients: [meat]
  ree:
    target: ree
    english: roe deer
    description: Tender, mild venison.
    usualIngredients: [meat]
  everzwijn:
    target: everzwijn
    english: wild boar
    description: Wild pig, often stewed.
    usualIngredients: [meat, pork]
  hazenpeper:
    target: hazenpeper
    english: jugged hare
    description: Hare stewed in wine, traditionally thickened with blood.
    usualIngredients: [meat, pork, offal, alcohol, sulphites, gluten, milk, celery]
  paardenbiefstuk:
    target: paardenbiefstuk
    english: horse steak
    description: A lean, slightly sweet steak.
    usualIngredients: [meat, milk]
Fish and seafood:
  haring:
    target: haring
    english: herring
    description: Lightly salted raw herring, usually with chopped onion.
    usualIngredients: [fish]
  hollandse_nieuwe:
    target: Hollandse Nieuwe
    english: new season’s herring
    description: The first salted raw herring of the summer.
    usualIngredients: [fish]
  maatjes:
    target: maatjes
    english: young herring
    description: The Flemish name for lightly salted raw herring.
    usualIngredients: [fish]
  rolmops:
    target: rolmops
    english: pickled herring roll
    description: Herring in vinegar, rolled round a gherkin.
    usualIngredients: [fish, mustard]
  bokking:
    target: bokking
    english: smoked herring
    description: A whole salted and smoked herring.
    usualIngredients: [fish]
  kibbeling:
    target: kibbeling
    english: battered fish bites
    description: Fried chunks of white fish with a mayonnaise sauce.
    usualIngredients: [fish, gluten, egg, milk, mustard]
  lekkerbekje:
    target: lekkerbekje
    english: battered fish fillet
    description: A whole white fish fillet, deep-fried.
    usualIngredients: [fish, gluten, egg, milk]
  gerookte_paling:
    target: gerookte paling
    english: smoked eel
    description: Rich smoked eel, often on toast.
    usualIngredients: [fish, gluten]
  paling_in_het_groen:
    target: paling in het groen
    english: eel in green sauce
    description: Flemish eel stewed with green herbs.
    usualIngredients: [fish, milk, egg, gluten, alcohol, sulphites, celery]
  zeetong:
    target: zeetong
    english: Dover sole
    description: A flatfish, usually floured and fried in butter.
    usualIngredients: [fish, gluten, milk]
  sliptong:
    target: sliptong
    english: small sole
    description: Small soles, floured and fried in butter.
    usualIngredients: [fish, gluten, milk]
  schol:
    target: schol
    english: plaice
    description: A flatfish, usually floured and fried.
    usualIngredients: [fish, gluten, milk]
  pladijs:
    target: pladijs
    english: plaice
    description: The Flemish name for plaice, usually floured and fried.
    usualIngredients: [fish, gluten, milk]
  tarbot:
    target: tarbot
    english: turbot
    description: A large, firm flatfish.
    usualIngredients: [fish]
  griet:
    target: griet
    english: brill
    description: A flatfish similar to turbot.
    usualIngredients: [fish]
  kabeljauw:
    target: kabeljauw
    english: cod
    description: A flaky white fish.
    usualIngredients: [fish]
  schelvis:
    target: schelvis
    english: haddock
    description: A mild white fish.
    usualIngredients: [fish]
  wijting:
    target: wijting
    english: whiting
    description: A small, delicate white fish.
    usualIngredients: [fish]
  heek:
    target: heek
    english: hake
    description: A soft white fish.
    usualIngredients: [fish]
  zeebaars:
    target: zeebaars
    english: sea bass
    description: A white sea fish, whole or filleted.
    usualIngredients: [fish]
  dorade:
    target: dorade
    english: sea bream
    description: A white sea fish, often grilled whole.
    usualIngredients: [fish]
  zeeduivel:
    target: zeeduivel
    english: monkfish
    description: A firm, meaty white fish.
    usualIngredients: [fish]
  rode_poon:
    target: rode poon
    english: red gurnard
    description: A firm North Sea fish.
    usualIngredients: [fish]
  rog:
    target: rog
    english: skate
    description: A ray’s wing, usually with butter and capers.
    usualIngredients: [fish, milk, gluten]
  snoekbaars:
    target: snoekbaars
    english: pike-perch
    description: A mild freshwater fish.
    usualIngredients: [fish]
  forel:
    target: forel
    english: trout
    description: A freshwater fish, fried or smoked.
    usualIngredients: [fish]
  gerookte_zalm:
    target: gerookte zalm
    english: smoked salmon
    description: Cold slices of smoked salmon.
    usualIngredients: [fish]
  makreel:
    target: makreel
    english: mackerel
    description: An oily fish, usually hot-smoked.
    usualIngredients: [fish]
  tonijn:
    target: tonijn
    english: tuna
    description: Tuna, often seared and raw inside.
    usualIngredients: [fish]
  vispannetje:
    target: vispannetje
    english: fish gratin
    description: Mixed fish and shellfish baked in a creamy sauce.
    usualIngredients: [fish, crustaceans, molluscs, milk, gluten, alcohol, sulphites, celery]
  mosselen_natuur:
    target: mosselen natuur
    english: plain steamed mussels
    description: A pot of mussels with onion, celery and butter.
    usualIngredients: [molluscs, celery, milk]
  mosselen_in_witte_wijn:
    target: mosselen in witte wijn
    english: mussels in white wine
    description: A pot of mussels steamed with wine and vegetables.
    usualIngredients: [molluscs, celery, milk, alcohol, sulphites]
  oesters:
    target: oesters
    english: oysters
    description: Raw oysters, often from Zeeland.
    usualIngredients: [molluscs]
  kokkels:
    target: kokkels
    english: cockles
    description: Small steamed shellfish.
    usualIngredients: [molluscs]
  scheermessen:
    target: scheermessen
    english: razor clams
    description: Long, narrow clams.
    usualIngredients: [molluscs]
  coquilles:
    target: coquilles
    english: scallops
    description: Scallops, usually seared in butter.
    usualIngredients: [molluscs, milk]
  sint_jakobsvruchten:
    target: sint-jakobsvruchten
    english: scallops
    description: The Flemish name for scallops.
    usualIngredients: [molluscs]
  wulken:
    target: wulken
    english: whelks
    description: Sea snails in a peppery broth.
    usualIngredients: [molluscs, celery]
  karakollen:
    target: karakollen
    english: snails in broth
    description: Belgian street food of sea snails in celery broth.
    usualIngredients: [molluscs, celery]
  inktvisringen:
    target: inktvisringen
    english: squid rings
    description: Deep-fried rings of battered squid.
    usualIngredients: [molluscs, gluten, egg, milk]
  grijze_garnalen:
    target: grijze garnalen
    english: brown shrimps
    description: Tiny North Sea shrimps, called Hollandse garnalen in the Netherlands.
    usualIngredients: [crustaceans]
  gambas:
    target: gamba’s
    english: king prawns
    description: Large prawns, often in their shells.
    usualIngredients: [crustaceans]
  scampi:
    target: scampi
    english: large prawns
    description: In Belgium, peeled prawns, usually in garlic butter or cream.
    usualIngredients: [crustaceans, milk]
  kreeft:
    target: kreeft
    english: lobster
    description: Lobster, usually halved.
    usualIngredients: [crustaceans]
  rivierkreeftjes:
    target: rivierkreeftjes
    english: crayfish
    description: Small freshwater crayfish tails.
    usualIngredients: [crustaceans]
  zeevruchten:
    target: zeevruchten
    english: seafood
    description: Mixed shellfish, which can include squid.
    usualIngredients: [crustaceans, molluscs]
Snacks and chips:
  patat:
    target: patat
    english: chips
    description: The northern Dutch word for chips, which may share a fryer with meat snacks or be fried in beef fat.
  frieten:
    target: frieten
    english: Belgian chips
    description: Twice-fried chips, traditionally cooked in beef fat.
    usualIngredients: [meat]
  patatje_met:
    target: patatje met
    english: chips with mayonnaise
    description: Chips with mayonnaise or a lighter version of it.
    usualIngredients: [egg, mustard]
  patatje_oorlog:
    target: patatje oorlog
    english: chips with peanut sauce and mayonnaise
    description: Chips with peanut sauce, mayonnaise and raw onion.
    usualIngredients: [peanuts, egg, mustard, soy, gluten]
  patat_speciaal:
    target: patat speciaal
    english: chips with three toppings
    description: Chips with mayonnaise, curry ketchup and raw onion.
    usualIngredients: [egg, mustard, celery]
  kapsalon:
    target: kapsalon
    english: loaded chips
    description: Chips with kebab meat, melted cheese, salad and garlic sauce.
    usualIngredients: [meat, milk, egg, gluten, mustard, soy]
  kroket:
    target: kroket
    english: meat croquette
    description: A fried roll of beef or veal ragout in breadcrumbs.
    usualIngredients: [meat, gluten, milk, egg, celery, soy, mustard]
  bitterballen:
    target: bitterballen
    english: fried ragout balls
    description: Small round beef croquettes, served with mustard.
    usualIngredients: [meat, gluten, milk, egg, celery, soy, mustard]
  bittergarnituur:
    target: bittergarnituur
    english: mixed fried snacks
    description: A platter of bitterballen and other small fried snacks.
    usualIngredients: [meat, pork, gluten, milk, egg, celery, soy, mustard]
  frikandel:
    target: frikandel
    english: skinless fried sausage
    description: A long sausage of chicken, pork and sometimes horse meat.
    usualIngredients: [meat, pork, gluten, soy, celery, mustard]
  curryworst:
    target: curryworst
    english: Flemish frikandel
    description: In Antwerp, a skinless fried sausage of mixed meats.
    usualIngredients: [meat, pork, gluten, soy, celery, mustard]
  boulet:
    target: boulet
    english: fried meatball
    description: A Belgian chip shop meatball.
    usualIngredients: [meat, pork, gluten, egg, soy]
  berenhap:
    target: berenhap
    english: meatball skewer
    description: Sliced meatball and onion on a stick, with peanut sauce.
    usualIngredients: [meat, pork, peanuts, soy, gluten, egg]
  kaassouffle:
    target: kaassoufflé
    english: fried cheese pastry
    description: Melted cheese in a breaded pastry pocket.
    usualIngredients: [gluten, milk, egg]
  kaasstengels:
    target: kaasstengels
    english: cheese sticks
    description: Cheese in thin pastry, fried or baked.
    usualIngredients: [gluten, milk, egg]
  bamischijf:
    target: bamischijf
    english: fried noodle slice
    description: Spiced noodles in a breadcrumb crust.
    usualIngredients: [meat, pork, soy, gluten, egg, celery]
  nasischijf:
    target: nasischijf
    english: fried rice slice
    description: Spiced rice in a breadcrumb crust.
    usualIngredients: [meat, pork, soy, gluten, egg, celery]
  vlammetjes:
    target: vlammetjes
    english: spicy mini spring rolls
    description: Small fried parcels of hot minced meat.
    usualIngredients: [meat, soy, gluten]
  eierbal:
    target: eierbal
    english: fried egg ball
    description: A Groningen snack of egg in curry ragout and breadcrumbs.
    usualIngredients: [egg, gluten, milk, meat, celery]
  mitraillette:
    target: mitraillette
    english: chip baguette
    description: A Belgian baguette filled with fried meat, chips and sauce.
    usualIngredients: [meat, pork, gluten, egg, mustard, soy, milk]
  stoofvleessaus:
    target: stoofvleessaus
    english: stew gravy
    description: The beer gravy of Flemish stew, poured over chips.
    usualIngredients: [meat, pork, gluten, alcohol, mustard, milk, celery]
  fritessaus:
    target: fritessaus
    english: chip sauce
    description: A sweeter, lighter mayonnaise.
    usualIngredients: [egg, mustard]
  joppiesaus:
    target: joppiesaus
    english: curry and onion mayonnaise
    description: A sweet yellow sauce for chips.
    usualIngredients: [egg, mustard, soy]
  andalouse:
    target: andalouse
    english: spicy pepper mayonnaise
    description: A Belgian sauce with tomato and peppers.
    usualIngredients: [egg, mustard]
  samoeraisaus:
    target: samoeraisaus
    english: hot mayonnaise
    description: A Belgian mayonnaise with chilli.
    usualIngredients: [egg, mustard]
  tartaarsaus:
    target: tartaarsaus
    english: tartare sauce
    description: Mayonnaise with herbs, capers and gherkins.
    usualIngredients: [egg, mustard]
Indonesian and Surinamese:
  rijsttafel:
    target: rijsttafel
    english: Indonesian banquet
    description: Rice with many small meat, fish and vegetable dishes.
    usualIngredients: [meat, pork, fish, crustaceans, peanuts, tree_nuts, soy, gluten, egg]
  sate:
    target: saté
    english: satay
    description: Chicken or pork skewers in peanut sauce.
    usualIngredients: [meat, pork, peanuts, soy, gluten, crustaceans]
  satesaus:
    target: satésaus
    english: peanut sauce
    description: A warm, sweet peanut sauce, sometimes with shrimp paste.
    usualIngredients: [peanuts, soy, gluten, crustaceans]
  nasi_goreng:
    target: nasi goreng
    english: fried rice
    description: Fried rice with egg, pork or chicken and shrimp paste.
    usualIngredients: [meat, pork, egg, soy, gluten, crustaceans, celery]
  bami_goreng:
    target: bami goreng
    english: fried noodles
    description: Fried egg noodles with pork or chicken.
    usualIngredients: [meat, pork, egg, soy, gluten, crustaceans, celery]
  nasi_rames:
    target: nasi rames
    english: mixed rice plate
    description: Rice with small helpings of several dishes.
    usualIngredients: [meat, egg, peanuts, tree_nuts, soy, gluten, crustaceans, fish]
  gado_gado:
    target: gado gado
    english: vegetables in peanut sauce
    description: Vegetables, tofu and egg with peanut sauce and prawn crackers.
    usualIngredients: [peanuts, egg, soy, gluten, crustaceans]
  rendang:
    target: rendang
    english: coconut beef
    description: Beef slowly cooked in coconut milk and spices, often with candlenuts.
    usualIngredients: [meat, tree_nuts, crustaceans]
  babi_pangang:
    target: babi pangang
    english: roast pork in sweet sauce
    description: Sliced crisp pork in a red sweet and sour sauce.
    usualIngredients: [meat, pork, soy, gluten]
  foe_yong_hai:
    target: foe yong hai
    english: omelette in sweet sauce
    description: An omelette with vegetables and meat or prawns in tomato sauce.
    usualIngredients: [egg, meat, pork, crustaceans, soy, gluten]
  loempia:
    target: loempia
    english: spring roll
    description: A fried roll of bean sprouts and chicken or pork.
    usualIngredients: [meat, pork, soy, gluten, egg, celery]
  kroepoek:
    target: kroepoek
    english: prawn crackers
    description: Large crisp crackers made with prawns.
    usualIngredients: [crustaceans, egg]
  sambal:
    target: sambal
    english: chilli paste
    description: Hot chilli relish, often with shrimp paste.
    usualIngredients: [crustaceans]
  seroendeng:
    target: seroendeng
    english: toasted coconut
    description: Spiced coconut with peanuts, for sprinkling.
    usualIngredients: [peanuts, crustaceans]
  atjar:
    target: atjar
    english: pickled vegetables
    description: Sweet and sour shredded cabbage and carrot.
  tempe:
    target: tempé
    english: tempeh
    description: Fermented soya bean cake.
    usualIngredients: [soy]
  saoto:
    target: saoto
    english: Surinamese chicken soup
    description: Chicken broth with egg, bean sprouts and crisp potato.
    usualIngredients: [meat, egg, soy, gluten, celery]
  roti:
    target: roti
    english: Surinamese curry with flatbread
    description: Flatbread with curried chicken, potato, beans and egg.
    usualIngredients: [meat, gluten, egg, celery, mustard]
  pom:
    target: pom
    english: Surinamese chicken bake
    description: Chicken baked with grated root and citrus juice.
    usualIngredients: [meat, milk, celery, mustard]
  bara:
    target: bara
    english: fried lentil doughnut
    description: A savoury Surinamese fritter, often split and filled.
    usualIngredients: [gluten]
  bakkeljauw:
    target: bakkeljauw
    english: salt fish
    description: Flaked salt fish, fried with tomato and onion.
    usualIngredients: [fish, celery]
  moksi_meti:
    target: moksi meti
    english: mixed roast meats
    description: Surinamese roast pork and chicken with rice or noodles.
    usualIngredients: [meat, pork, soy, gluten]
  spekkoek:
    target: spekkoek
    english: layered spice cake
    description: A rich cake of many thin layers.
    usualIngredients: [gluten, milk, egg]
Lunch and cheese:
  broodje:
    target: broodje
    english: filled roll
    description: A bread roll with a filling of your choice.
    usualIngredients: [gluten, milk]
  boterham:
    target: boterham
    english: slice of bread
    description: Sliced bread, buttered and topped.
    usualIngredients: [gluten, milk]
  pistolet:
    target: pistolet
    english: crusty roll
    description: A crisp white or brown roll.
    usualIngredients: [gluten]
  broodje_gezond:
    target: broodje gezond
    english: cheese and salad roll
    description: A roll with cheese, egg, salad and usually ham.
    usualIngredients: [gluten, milk, egg, meat, pork]
  smos:
    target: smos
    english: Flemish salad baguette
    description: A baguette with ham, cheese, egg, salad and mayonnaise.
    usualIngredients: [gluten, milk, egg, meat, pork, mustard]
  martino:
    target: martino
    english: spicy raw beef baguette
    description: A baguette with raw beef spread, mustard, pickles and often anchovy.
    usualIngredients: [meat, gluten, egg, mustard, fish, soy, celery]
  uitsmijter:
    target: uitsmijter
    english: fried eggs on bread
    description: Two or three fried eggs on bread with ham and cheese.
    usualIngredients: [gluten, egg, milk, meat, pork]
  twaalfuurtje:
    target: twaalfuurtje
    english: lunch platter
    description: Bread with a croquette, an egg and cold meat, often with soup.
    usualIngredients: [meat, pork, gluten, egg, milk, mustard, celery, soy]
  tosti:
    target: tosti
    english: toastie
    description: A toasted sandwich, usually ham and cheese.
    usualIngredients: [gluten, milk, meat, pork]
  croque_monsieur:
    target: croque monsieur
    english: ham and cheese toastie
    description: The Belgian name for a ham and cheese toastie.
    usualIngredients: [gluten, milk, meat, pork]
  boerenomelet:
    target: boerenomelet
    english: farmer’s omelette
    description: An omelette with potato, vegetables and bacon.
    usualIngredients: [egg, milk, meat, pork]
  roerei:
    target: roerei
    english: scrambled egg
    description: Eggs scrambled in butter.
    usualIngredients: [egg, milk]
  spiegelei:
    target: spiegelei
    english: fried egg
    description: An egg fried on one side.
    usualIngredients: [egg, milk]
  saucijzenbroodje:
    target: saucijzenbroodje
    english: sausage roll
    description: Spiced mince in puff pastry.
    usualIngredients: [meat, pork, gluten, milk, egg]
  worstenbroodje:
    target: worstenbroodje
    english: Brabant sausage roll
    description: Seasoned mince baked in soft bread.
    usualIngredients: [meat, pork, gluten, milk, egg]
  krentenbol:
    target: krentenbol
    english: currant bun
    description: A soft bun with currants and raisins.
    usualIngredients: [gluten, milk, egg]
  suikerbrood:
    target: suikerbrood
    english: sugar loaf
    description: Frisian bread with cinnamon and lumps of sugar.
    usualIngredients: [gluten, milk, egg]
  roggebrood:
    target: roggebrood
    english: rye bread
    description: Dark, dense bread.
    usualIngredients: [gluten]
  volkorenbrood:
    target: volkorenbrood
    english: wholemeal bread
    description: Bread of whole wheat flour.
    usualIngredients: [gluten]
  beschuit:
    target: beschuit
    english: rusk
    description: A round, crisp toast.
    usualIngredients: [gluten, egg, milk]
  hagelslag:
    target: hagelslag
    english: chocolate sprinkles
    description: Sprinkles eaten on buttered bread.
    usualIngredients: [milk, soy]
  pindakaas:
    target: pindakaas
    english: peanut butter
    description: A peanut spread, despite the word for cheese in its name.
    usualIngredients: [peanuts]
  jonge_kaas:
    target: jonge kaas
    english: young cheese
    description: Mild, soft Gouda-style cheese.
    usualIngredients: [milk]
  belegen_kaas:
    target: belegen kaas
    english: mature cheese
    description: Firmer cheese, ripened for about four months.
    usualIngredients: [milk]
  oude_kaas:
    target: oude kaas
    english: aged cheese
    description: Hard, salty cheese, ripened for ten months or more.
    usualIngredients: [milk]
  boerenkaas:
    target: boerenkaas
    english: farmhouse cheese
    description: Cheese made on the farm from raw milk.
    usualIngredients: [milk]
  komijnekaas:
    target: komijnekaas
    english: cumin cheese
    description: Firm cheese with cumin seeds.
    usualIngredients: [milk]
  nagelkaas:
    target: nagelkaas
    english: clove cheese
    description: Frisian cheese with cloves and cumin.
    usualIngredients: [milk]
  geitenkaas:
    target: geitenkaas
    english: goat’s cheese
    description: Soft or firm white cheese.
    usualIngredients: [milk]
  abdijkaas:
    target: abdijkaas
    english: abbey cheese
    description: A semi-soft Belgian cheese.
    usualIngredients: [milk]
  plattekaas:
    target: plattekaas
    english: curd cheese
    description: Fresh Flemish white cheese, eaten on bread with radishes.
    usualIngredients: [milk]
  kaasplankje:
    target: kaasplankje
    english: cheese board
    description: Several cheeses, often with nut bread.
    usualIngredients: [milk, gluten, tree_nuts]
  borrelplank:
    target: borrelplank
    english: sharing board
    description: Cheese, cured meats, nuts and bread to go with drinks.
    usualIngredients: [meat, pork, milk, gluten, tree_nuts, peanuts, mustard]
Vegetables and sides:
  gebakken_aardappelen:
    target: gebakken aardappelen
    english: fried potatoes
    description: Sliced or small potatoes fried in butter or oil.
    usualIngredients: [milk]
  aardappelpuree:
    target: aardappelpuree
    english: mashed potato
    description: Potato mashed with milk and butter, and in Flanders often egg.
    usualIngredients: [milk, egg]
  aardappelkroketten:
    target: aardappelkroketten
    english: potato croquettes
    description: Fried rolls of mash in breadcrumbs.
    usualIngredients: [gluten, milk, egg]
  krieltjes:
    target: krieltjes
    english: baby potatoes
    description: Small potatoes, boiled or fried.
  appelmoes:
    target: appelmoes
    english: apple sauce
    description: Sweet apple purée, served with savoury dishes.
  stoofpeertjes:
    target: stoofpeertjes
    english: stewed pears
    description: Pears simmered in spiced red wine.
    usualIngredients: [alcohol, sulphites]
  rodekool:
    target: rodekool
    english: red cabbage
    description: Cabbage braised with apple and cloves.
    usualIngredients: [milk]
  zuurkool:
    target: zuurkool
    english: sauerkraut
    description: Fermented white cabbage, sometimes with wine.
    usualIngredients: [alcohol, sulphites]
  boerenkool:
    target: boerenkool
    english: kale
    description: Curly kale, usually mashed with potato.
  spruitjes:
    target: spruitjes
    english: Brussels sprouts
    description: Sprouts, often fried with bacon.
    usualIngredients: [meat, pork, milk]
  witlof:
    target: witlof
    english: chicory
    description: Pale, slightly bitter leaves, spelt witloof in Flanders.
  andijvie:
    target: andijvie
    english: endive
    description: A slightly bitter green leaf.
  sperziebonen:
    target: sperziebonen
    english: green beans
    description: Whole green beans.
  snijbonen:
    target: snijbonen
    english: runner beans
    description: Flat green beans, sliced.
  doperwten:
    target: doperwten
    english: garden peas
    description: Small green peas.
  bloemkool:
    target: bloemkool
    english: cauliflower
    description: Cauliflower, often in white sauce.
    usualIngredients: [milk, gluten]
  knolselderij:
    target: knolselderij
    english: celeriac
    description: Celery root, roasted or puréed.
    usualIngredients: [celery]
  schorseneren:
    target: schorseneren
    english: salsify
    description: A slim winter root, often in white sauce.
    usualIngredients: [milk, gluten]
  pastinaak:
    target: pastinaak
    english: parsnip
    description: A sweet white root.
  asperges:
    target: asperges
    english: asparagus
    description: Usually white asparagus, served in spring with ham, egg and butter.
    usualIngredients: [meat, pork, egg, milk]
  hopscheuten:
    target: hopscheuten
    english: hop shoots
    description: A Flemish spring vegetable, usually with a poached egg and cream.
    usualIngredients: [egg, milk]
  zeekraal:
    target: zeekraal
    english: samphire
    description: A salty green shoot from the coast.
  lamsoor:
    target: lamsoor
    english: sea aster
    description: A salty leaf from Zeeland, not a meat.
  champignons:
    target: champignons
    english: mushrooms
    description: Button mushrooms.
  rauwkost:
    target: rauwkost
    english: raw vegetable salad
    description: Shredded raw vegetables, often dressed.
    usualIngredients: [mustard]
  augurk:
    target: augurk
    english: gherkin
    description: A pickled cucumber.
    usualIngredients: [mustard]
  jus:
    target: jus
    english: gravy
    description: Meat juices with butter.
    usualIngredients: [meat, milk, gluten]
  pepersaus:
    target: pepersaus
    english: pepper sauce
    description: Cream sauce with peppercorns, stock and brandy.
    usualIngredients: [meat, milk, gluten, alcohol, celery, sulphites]
  bearnaisesaus:
    target: bearnaisesaus
    english: béarnaise sauce
    description: Warm butter and egg sauce with tarragon.
    usualIngredients: [milk, egg, alcohol, sulphites]
  kruidenboter:
    target: kruidenboter
    english: herb butter
    description: Butter with garlic and herbs.
    usualIngredients: [milk]
Desserts and baking:
  pannenkoek:
    target: pannenkoek
    english: pancake
    description: A plate-sized pancake, sweet or savoury.
    usualIngredients: [gluten, milk, egg]
  spekpannenkoek:
    target: spekpannenkoek
    english: bacon pancake
    description: A pancake with bacon cooked into it, eaten with syrup.
    usualIngredients: [gluten, milk, egg, meat, pork]
  poffertjes:
    target: poffertjes
    english: mini pancakes
    description: Small puffy pancakes with butter and icing sugar.
    usualIngredients: [gluten, buckwheat, milk, egg]
  flensjes:
    target: flensjes
    english: crêpes
    description: Very thin pancakes.
    usualIngredients: [gluten, milk, egg]
  wentelteefjes:
    target: wentelteefjes
    english: French toast
    description: Bread fried in egg and milk, with cinnamon.
    usualIngredients: [gluten, milk, egg]
  brusselse_wafel:
    target: Brusselse wafel
    english: Brussels waffle
    description: A light rectangular waffle with icing sugar.
    usualIngredients: [gluten, milk, egg]
  luikse_wafel:
    target: Luikse wafel
    english: Liège waffle
    description: A dense waffle with pearls of sugar.
    usualIngredients: [gluten, milk, egg, soy]
  stroopwafel:
    target: stroopwafel
    english: syrup waffle
    description: Two thin wafers with caramel between them.
    usualIngredients: [gluten, milk, egg, soy]
  appeltaart:
    target: appeltaart
    english: apple pie
    description: Deep apple pie with cinnamon and raisins, sometimes with nuts.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  appelflap:
    target: appelflap
    english: apple turnover
    description: Apple in sugared puff pastry, sometimes with almond paste.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  vlaai:
    target: vlaai
    english: Limburg tart
    description: A flat yeast-dough tart with fruit or custard.
    usualIngredients: [gluten, milk, egg]
  rijsttaart:
    target: rijsttaart
    english: rice tart
    description: A tart filled with rice pudding.
    usualIngredients: [gluten, milk, egg]
  mattentaart:
    target: mattentaart
    english: curd tart
    description: A small Flemish puff pastry tart of curds and almond.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  tompouce:
    target: tompouce
    english: custard slice
    description: Custard between puff pastry, with pink icing.
    usualIngredients: [gluten, milk, egg]
  bossche_bol:
    target: Bossche bol
    english: chocolate cream puff
    description: A large cream-filled choux ball coated in chocolate.
    usualIngredients: [gluten, milk, egg, soy]
  moorkop:
    target: moorkop
    english: iced cream puff
    description: A choux bun with cream and chocolate icing.
    usualIngredients: [gluten, milk, egg, soy]
  gevulde_koek:
    target: gevulde koek
    english: almond-filled biscuit
    description: A round pastry with almond paste.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  boterkoek:
    target: boterkoek
    english: butter cake
    description: Dense shortbread in the Netherlands; a breakfast pastry in Flanders.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  koffiekoek:
    target: koffiekoek
    english: Flemish breakfast pastry
    description: A flaky pastry with custard, raisins or chocolate.
    usualIngredients: [gluten, milk, egg, soy]
  ontbijtkoek:
    target: ontbijtkoek
    english: spiced rye cake
    description: Soft gingerbread, called peperkoek in Flanders.
    usualIngredients: [gluten]
  speculaas:
    target: speculaas
    english: spiced biscuit
    description: A crisp spiced biscuit, often with almonds.
    usualIngredients: [gluten, milk, tree_nuts, egg, soy]
  speculoos:
    target: speculoos
    english: Belgian caramel biscuit
    description: A crisp biscuit of brown sugar and cinnamon.
    usualIngredients: [gluten, milk, soy]
  kruidnoten:
    target: kruidnoten
    english: little spiced biscuits
    description: Tiny hard biscuits sold before St Nicholas.
    usualIngredients: [gluten, milk]
  banketstaaf:
    target: banketstaaf
    english: almond pastry log
    description: Puff pastry filled with almond paste.
    usualIngredients: [gluten, milk, egg, tree_nuts]
  bitterkoekjes:
    target: bitterkoekjes
    english: almond macaroons
    description: Chewy biscuits of bitter almond.
    usualIngredients: [tree_nuts, egg]
  oliebollen:
    target: oliebollen
    english: Dutch doughnuts
    description: Fried dough balls, often with currants, eaten at New Year.
    usualIngredients: [gluten, milk, egg]
  smoutebollen:
    target: smoutebollen
    english: Flemish doughnuts
    description: Fairground dough balls, often made with beer and traditionally fried in lard.
    usualIngredients: [gluten, alcohol, milk, egg, meat, pork]
  bolus:
    target: bolus
    english: Zeeland cinnamon swirl
    description: A sticky coil of dough with dark sugar.
    usualIngredients: [gluten, milk, egg]
  vla:
    target: vla
    english: pouring custard
    description: Cold vanilla or chocolate custard.
    usualIngredients: [milk, egg]
  hangop:
    target: hangop
    english: strained yoghurt
    description: Thick yoghurt or buttermilk with fruit.
    usualIngredients: [milk]
  griesmeelpudding:
    target: griesmeelpudding
    english: semolina pudding
    description: Set semolina with redcurrant sauce.
    usualIngredients: [gluten, milk, egg]
  rijstpap:
    target: rijstpap
    english: rice pudding
    description: Saffron rice pudding with brown sugar.
    usualIngredients: [milk, egg]
  dame_blanche:
    target: dame blanche
    english: ice cream with chocolate sauce
    description: Vanilla ice cream with hot chocolate sauce and cream.
    usualIngredients: [milk, egg, soy]
  chocolademousse:
    target: chocolademousse
    english: chocolate mousse
    description: Whipped chocolate, usually with raw egg.
    usualIngredients: [milk, egg, soy]
  roomijs:
    target: roomijs
    english: ice cream
    description: Dairy ice cream.
    usualIngredients: [milk, egg]
  slagroom:
    target: slagroom
    english: whipped cream
    description: Sweetened whipped cream.
    usualIngredients: [milk]
  pralines:
    target: pralines
    english: filled chocolates
    description: Belgian chocolates with nut, cream or liqueur fillings.
    usualIngredients: [milk, tree_nuts, soy, alcohol, gluten]
  cuberdons:
    target: cuberdons
    english: cone-shaped sweets
    description: Purple Ghent sweets with a runny centre, often made with gelatine.
    usualIngredients: [meat, pork]
  drop:
    target: drop
    english: liquorice
    description: Sweet or salty liquorice, often made with gelatine and wheat starch.
    usualIngredients: [meat, pork, gluten]
  boerenjongens:
    target: boerenjongens
    english: raisins in brandy
    description: Raisins steeped in spiced brandy.
    usualIngredients: [alcohol, sulphites]
Drinks:
  koffie_verkeerd:
    target: koffie verkeerd
    english: milky coffee
    description: Coffee with plenty of hot milk.
    usualIngredients: [milk]
  koffiemelk:
    target: koffiemelk
    english: evaporated milk
    description: The thick milk served with coffee.
    usualIngredients: [milk]
  verse_muntthee:
    target: verse muntthee
    english: fresh mint tea
    description: Sprigs of mint in hot water, with honey on the side.
  gemberthee:
    target: gemberthee
    english: ginger tea
    description: Sliced ginger in hot water.
  warme_chocolademelk:
    target: warme chocolademelk
    english: hot chocolate
    description: Hot chocolate milk, often with cream.
    usualIngredients: [milk, soy]
  karnemelk:
    target: karnemelk
    english: buttermilk
    description: Cold sour milk, drunk at lunch.
    usualIngredients: [milk]
  anijsmelk:
    target: anijsmelk
    english: aniseed milk
    description: Hot sweet milk with aniseed.
    usualIngredients: [milk]
  jus_dorange:
    target: jus d’orange
    english: orange juice
    description: The usual name for orange juice in the Netherlands.
  fruitsap:
    target: fruitsap
    english: fruit juice
    description: In Flanders, usually orange juice.
  plat_water:
    target: plat water
    english: still water
    description: Bottled water without bubbles.
  bruiswater:
    target: bruiswater
    english: sparkling water
    description: Bottled water with bubbles.
  spa_blauw:
    target: spa blauw
    english: still mineral water
    description: In the Netherlands, any still bottled water.
  spa_rood:
    target: spa rood
    english: sparkling mineral water
    description: In the Netherlands, any sparkling water.
  cassis:
    target: cassis
    english: blackcurrant pop
    description: A fizzy blackcurrant soft drink.
  pils:
    target: pils
    english: lager
    description: Pale lager, usually on draught.
    usualIngredients: [gluten, alcohol]
  pintje:
    target: pintje
    english: small lager
    description: A 25 cl lager in Flanders, not a pint.
    usualIngredients: [gluten, alcohol]
  fluitje:
    target: fluitje
    english: small slim lager
    description: Lager in a narrow glass of about 20 cl.
    usualIngredients: [gluten, alcohol]
  vaasje:
    target: vaasje
    english: standard lager
    description: Lager in a tapered glass of about 25 cl.
    usualIngredients: [gluten, alcohol]
  witbier:
    target: witbier
    english: wheat beer
    description: Cloudy beer with coriander and orange peel.
    usualIngredients: [gluten, alcohol]
  blond:
    target: blond
    english: blond ale
    description: Golden beer, stronger than lager.
    usualIngredients: [gluten, alcohol]
  dubbel:
    target: dubbel
    english: dark abbey ale
    description: Brown, malty beer of about 7%.
    usualIngredients: [gluten, alcohol]
  tripel:
    target: tripel
    english: strong golden ale
    description: Pale abbey-style beer of 8% or more.
    usualIngredients: [gluten, alcohol]
  quadrupel:
    target: quadrupel
    english: very strong dark ale
    description: Rich dark beer of about 10%.
    usualIngredients: [gluten, alcohol]
  trappist:
    target: trappist
    english: Trappist beer
    description: Beer brewed at a Trappist monastery.
    usualIngredients: [gluten, alcohol]
  bokbier:
    target: bokbier
    english: bock beer
    description: Dark, sweet autumn beer.
    usualIngredients: [gluten, alcohol]
  geuze:
    target: geuze
    english: gueuze
    description: Sour, sparkling beer from wild yeasts.
    usualIngredients: [gluten, alcohol]
  kriek:
    target: kriek
    english: cherry beer
    description: Sour or sweetened beer with cherries.
    usualIngredients: [gluten, alcohol]
  oud_bruin:
    target: oud bruin
    english: old brown ale
    description: Sour brown ale in Flanders; a sweet, weak beer in the Netherlands.
    usualIngredients: [gluten, alcohol]
  radler:
    target: radler
    english: shandy
    description: Beer mixed with lemonade.
    usualIngredients: [gluten, alcohol]
  jonge_jenever:
    target: jonge jenever
    english: young jenever
    description: A light, clear juniper spirit.
    usualIngredients: [alcohol]
  oude_jenever:
    target: oude jenever
    english: old-style jenever
    description: A maltier juniper spirit.
    usualIngredients: [alcohol]
  korenwijn:
    target: korenwijn
    english: malt jenever
    description: A rich grain spirit, not a wine.
    usualIngredients: [alcohol]
  kopstoot:
    target: kopstoot
    english: beer and jenever
    description: A lager with a glass of jenever.
    usualIngredients: [gluten, alcohol]
  beerenburg:
    target: beerenburg
    english: herbal bitters
    description: A Frisian jenever steeped with herbs.
    usualIngredients: [alcohol]
  advocaat:
    target: advocaat
    english: egg liqueur
    description: A thick liqueur eaten with a spoon, often under cream.
    usualIngredients: [alcohol, egg, milk]
  huiswijn:
    target: huiswijn
    english: house wine
    description: The restaurant’s basic red, white or rosé.
    usualIngredients: [alcohol, sulphites]
  bisschopswijn:
    target: bisschopswijn
    english: mulled wine
    description: Hot red wine with orange and spices.
    usualIngredients: [alcohol, sulphites]
Cooking terms:
  voorgerecht:
    target: voorgerecht
    english: starter
    description: The first course.
  hoofdgerecht:
    target: hoofdgerecht
    english: main course
    description: The main dish.
  nagerecht:
    target: nagerecht
    english: dessert
    description: The sweet course, also called toetje.
  bijgerecht:
    target: bijgerecht
    english: side dish
    description: Usually ordered and charged separately.
  dagschotel:
    target: dagschotel
    english: dish of the day
    description: A simple main course that changes daily.
  suggesties:
    target: suggesties
    english: specials
    description: Seasonal dishes outside the usual menu.
  dagprijs:
    target: dagprijs
    english: market price
    description: The price changes, so ask first.
  huisgemaakt:
    target: huisgemaakt
    english: home-made
    description: Made on the premises.
  gebakken:
    target: gebakken
    english: fried or baked
    description: Usually pan-fried, often in butter.
  gefrituurd:
    target: gefrituurd
    english: deep-fried
    description: Cooked in a fryer that may be shared with other foods.
  gegrild:
    target: gegrild
    english: grilled
    description: Cooked on a grill.
  gekookt:
    target: gekookt
    english: boiled
    description: Cooked in water or stock.
  gestoomd:
    target: gestoomd
    english: steamed
    description: Cooked in steam.
  gestoofd:
    target: gestoofd
    english: stewed
    description: Cooked slowly in liquid.
  gebraden:
    target: gebraden
    english: roasted
    description: Roasted or pot-roasted.
  gerookt:
    target: gerookt
    english: smoked
    description: Cured in smoke, and sometimes otherwise raw.
  gepocheerd:
    target: gepocheerd
    english: poached
    description: Gently cooked in liquid.
  gemarineerd:
    target: gemarineerd
    english: marinated
    description: Steeped in a seasoned liquid.
  gepaneerd:
    target: gepaneerd
    english: breaded
    description: Coated in egg and breadcrumbs.
    usualIngredients: [gluten, egg]
  gegratineerd:
    target: gegratineerd
    english: au gratin
    description: Browned under cheese or breadcrumbs.
    usualIngredients: [milk, gluten]
  gevuld:
    target: gevuld
    english: stuffed
    description: Filled, so ask with what.
  rauw:
    target: rauw
    english: raw
    description: Not cooked.
  saignant:
    target: saignant
    english: rare
    description: Steak that is red inside.
  doorbakken:
    target: doorbakken
    english: well done
    description: Cooked right through.
  pittig:
    target: pittig
    english: spicy
    description: Hot or strongly seasoned.
  zoetzuur:
    target: zoetzuur
    english: sweet and sour
    description: Made with sugar and vinegar.
  van_het_vat:
    target: van het vat
    english: on draught
    description: Beer from the tap.
