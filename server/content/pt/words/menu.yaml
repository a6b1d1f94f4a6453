Starters and snacks:
  azeitonas:
    target: azeitonas
    english: olives
    description: Cured olives, often dressed with garlic and oregano.
  tremocos:
    target: tremoços
    english: lupin beans
    description: Brined yellow beans eaten as a snack with beer.
    usualIngredients: [lupin]
  pate_de_sardinha:
    target: patê de sardinha
    english: sardine pâté
    description: A fish paste to spread on bread.
    usualIngredients: [fish]
  pate_de_atum:
    target: patê de atum
    english: tuna pâté
    description: Tuna mashed with mayonnaise.
    usualIngredients: [fish, egg, mustard]
  pasteis_de_bacalhau:
    target: pastéis de bacalhau
    english: salt cod fritters
    description: Deep-fried ovals of salt cod, potato and egg.
    usualIngredients: [fish, egg]
  bolinhos_de_bacalhau:
    target: bolinhos de bacalhau
    english: northern salt cod fritters
    description: The northern name for fried salt cod and potato cakes.
    usualIngredients: [fish, egg]
  pataniscas:
    target: pataniscas
    english: flat salt cod fritters
    description: Shredded salt cod fried in batter.
    usualIngredients: [fish, egg, gluten, milk]
  rissois_de_camarao:
    target: rissóis de camarão
    english: prawn turnovers
    description: Breaded, fried half-moons filled with prawn in white sauce.
    usualIngredients: [crustaceans, gluten, egg, milk]
  rissois_de_carne:
    target: rissóis de carne
    english: meat turnovers
    description: Breaded, fried half-moons filled with minced meat.
    usualIngredients: [meat, pork, gluten, egg, milk, alcohol, sulphites]
  croquetes:
    target: croquetes
    english: meat croquettes
    description: Breaded, fried rolls of minced beef and pork.
    usualIngredients: [meat, pork, gluten, egg, milk, alcohol, sulphites]
  chamuca:
    target: chamuça
    english: samosa
    description: A fried triangle of pastry with spiced meat.
    usualIngredients: [meat, gluten]
  empada_de_galinha:
    target: empada de galinha
    english: chicken pie
    description: A small pie, often made with lard and chouriço.
    usualIngredients: [meat, pork, gluten, egg, milk]
  peixinhos_da_horta:
    target: peixinhos da horta
    english: battered green beans
    description: Green beans deep-fried in batter.
    usualIngredients: [gluten, egg]
  pica_pau:
    target: pica-pau
    english: fried meat bites
    description: Pieces of beef or pork in a garlic and beer or wine sauce, with pickles.
    usualIngredients: [meat, pork, gluten, alcohol, sulphites, mustard, milk]
  moelas:
    target: moelas
    english: stewed gizzards
    description: Chicken gizzards in tomato and wine sauce.
    usualIngredients: [meat, offal, alcohol, sulphites]
  pipis:
    target: pipis
    english: stewed giblets
    description: Chicken giblets in a spicy sauce.
    usualIngredients: [meat, offal, alcohol, sulphites]
  chourico_assado:
    target: chouriço assado
    english: flame-grilled chouriço
    description: Smoked pork sausage grilled over burning spirit.
    usualIngredients: [meat, pork, alcohol, sulphites]
  morcela:
    target: morcela
    english: black pudding
    description: A spiced sausage of pork blood and fat.
    usualIngredients: [meat, pork, offal, gluten]
  farinheira:
    target: farinheira
    english: flour sausage
    description: A soft smoked sausage of wheat flour and pork fat.
    usualIngredients: [meat, pork, gluten, alcohol, sulphites]
  linguica:
    target: linguiça
    english: thin smoked sausage
    description: A thin pork sausage with paprika and garlic.
    usualIngredients: [meat, pork, alcohol, sulphites]
  salpicao:
    target: salpicão
    english: cured loin sausage
    description: Thick smoked sausage of pork marinated in wine.
    usualIngredients: [meat, pork, alcohol, sulphites]
  paio:
    target: paio
    english: cured pork sausage
    description: A wide sausage of lean pork, sliced thin.
    usualIngredients: [meat, pork, alcohol, sulphites]
  presunto:
    target: presunto
    english: cured ham
    description: Dry-cured ham, served in thin slices.
    usualIngredients: [meat, pork]
  fiambre:
    target: fiambre
    english: cooked ham
    description: Sliced cooked ham.
    usualIngredients: [meat, pork]
  tabua_de_enchidos:
    target: tábua de enchidos
    english: cured meat board
    description: A selection of cured pork sausages.
    usualIngredients: [meat, pork, alcohol, sulphites, gluten]
  tabua_de_queijos:
    target: tábua de queijos
    english: cheese board
    description: A selection of cheeses, often with jam and nuts.
    usualIngredients: [milk, tree_nuts]
  queijo_fresco:
    target: queijo fresco
    english: fresh cheese
    description: A soft, mild, white cheese.
    usualIngredients: [milk]
  queijo_da_serra:
    target: queijo da serra
    english: mountain cheese
    description: A runny raw sheep’s milk cheese from the Serra da Estrela.
    usualIngredients: [milk]
  queijo_de_azeitao:
    target: queijo de Azeitão
    english: Azeitão cheese
    description: A small, soft raw sheep’s milk cheese.
    usualIngredients: [milk]
  queijo_da_ilha:
    target: queijo da ilha
    english: Azores cheese
    description: A firm, sharp cow’s milk cheese.
    usualIngredients: [milk]
  requeijao:
    target: requeijão
    english: whey cheese
    description: A soft curd cheese, like ricotta.
    usualIngredients: [milk]
  salada_de_polvo:
    target: salada de polvo
    english: octopus salad
    description: Cold octopus with onion, oil and vinegar.
    usualIngredients: [molluscs, sulphites]
  salada_de_ovas:
    target: salada de ovas
    english: roe salad
    description: Cold boiled fish roe with onion, oil and vinegar.
    usualIngredients: [fish, sulphites]
  salada_de_orelha:
    target: salada de orelha
    english: pig’s ear salad
    description: Cold chopped ear with garlic, coriander and vinegar.
    usualIngredients: [meat, pork, offal, sulphites]
  ovos_mexidos_com_farinheira:
    target: ovos mexidos com farinheira
    english: scrambled eggs with flour sausage
    description: Eggs scrambled with a smoked sausage of flour and pork fat.
    usualIngredients: [egg, meat, pork, gluten, milk, alcohol, sulphites]
  caracois:
    target: caracóis
    english: snails
    description: Small snails simmered with oregano and garlic, often with bacon.
    usualIngredients: [molluscs, meat, pork]
  torresmos:
    target: torresmos
    english: pork scratchings
    description: Fried pieces of fatty pork.
    usualIngredients: [meat, pork]
  bifana:
    target: bifana
    english: pork sandwich
    description: Thin pork simmered in garlic and wine, in a roll.
    usualIngredients: [meat, pork, gluten, alcohol, sulphites, mustard]
  prego_no_pao:
    target: prego no pão
    english: steak sandwich
    description: Thin garlic steak in a roll, often with mustard.
    usualIngredients: [meat, gluten, mustard, milk, alcohol, sulphites]
  tosta_mista:
    target: tosta mista
    english: ham and cheese toastie
    description: A buttered toasted sandwich of ham and cheese.
    usualIngredients: [meat, pork, gluten, milk]
  sandes_de_leitao:
    target: sandes de leitão
    english: suckling pig sandwich
    description: Roast suckling pig with pepper sauce in a roll.
    usualIngredients: [meat, pork, gluten]
  cachorrinho:
    target: cachorrinho
    english: Porto hot dog
    description: A thin toasted roll of sausage and cheese with spicy sauce.
    usualIngredients: [meat, pork, gluten, milk, alcohol, sulphites]
  pao_com_chourico:
    target: pão com chouriço
    english: chouriço roll
    description: Bread baked with slices of smoked sausage inside.
    usualIngredients: [meat, pork, gluten, alcohol, sulphites]
  bola_de_carne:
    target: bola de carne
    english: meat-filled bread
    description: A rich bread layered with cured meats.
    usualIngredients: [meat, pork, gluten, egg, milk, alcohol, sulphites]
  omelete:
    target: omelete
    english: omelette
    description: A folded omelette, plain or with a filling.
    usualIngredients: [egg, milk]
  muxama:
    target: muxama
    english: cured tuna
    description: Salted, dried tuna loin from the Algarve, sliced thin.
    usualIngredients: [fish]
Soups:
  caldo_verde:
    target: caldo verde
    english: kale and potato soup
    description: Potato soup with shredded cabbage and a slice of chouriço.
    usualIngredients: [meat, pork, alcohol, sulphites]
  canja:
    target: canja
    english: chicken soup
    description: Chicken broth with rice or tiny pasta, and sometimes giblets.
    usualIngredients: [meat, offal, gluten]
  sopa_de_legumes:
    target: sopa de legumes
    english: vegetable soup
    description: Blended vegetable soup, sometimes made with meat stock.
  sopa_de_peixe:
    target: sopa de peixe
    english: fish soup
    description: Fish in tomato broth, often with pasta, prawns and clams.
    usualIngredients: [fish, crustaceans, molluscs, gluten, alcohol, sulphites]
  sopa_da_pedra:
    target: sopa da pedra
    english: stone soup
    description: A thick soup of beans, sausages and pig’s ear.
    usualIngredients: [meat, pork, offal, gluten, alcohol, sulphites]
  sopa_de_cacao:
    target: sopa de cação
    english: dogfish soup
    description: Dogfish in coriander and vinegar broth over bread.
    usualIngredients: [fish, gluten, sulphites]
  sopa_de_tomate:
    target: sopa de tomate
    english: tomato soup
    description: Tomato and onion soup with bread and poached egg, often with sausage.
    usualIngredients: [gluten, egg, meat, pork, alcohol, sulphites]
  sopa_de_feijao:
    target: sopa de feijão
    english: bean soup
    description: Bean and cabbage soup, often cooked with sausage.
    usualIngredients: [meat, pork, alcohol, sulphites]
  sopa_de_grao:
    target: sopa de grão
    english: chickpea soup
    description: Blended chickpea soup with spinach.
  sopa_de_beldroegas:
    target: sopa de beldroegas
    english: purslane soup
    description: An Alentejo soup of greens with cheese, egg and bread.
    usualIngredients: [milk, egg, gluten]
  sopa_de_agriao:
    target: sopa de agrião
    english: watercress soup
    description: Blended vegetable soup with watercress leaves.
  creme_de_marisco:
    target: creme de marisco
    english: shellfish bisque
    description: A smooth prawn soup with croutons.
    usualIngredients: [crustaceans, molluscs, fish, gluten, milk, alcohol, sulphites]
  creme_de_cenoura:
    target: creme de cenoura
    english: carrot soup
    description: A smooth soup of carrot and potato.
  acorda_alentejana:
    target: açorda alentejana
    english: Alentejo bread soup
    description: Garlic and coriander broth over bread with poached egg, often with salt cod.
    usualIngredients: [gluten, egg, fish]
  gaspacho:
    target: gaspacho
    english: cold tomato soup
    description: Chopped tomato, cucumber and pepper in cold water with vinegar and bread.
    usualIngredients: [gluten, sulphites]
  papas_de_sarrabulho:
    target: papas de sarrabulho
    english: blood porridge
    description: A thick northern soup of pork, chicken, blood and maize flour or bread.
    usualIngredients: [meat, pork, offal, gluten]
Fish:
  bacalhau:
    target: bacalhau
    english: salt cod
    description: Dried, salted cod, soaked before cooking.
    usualIngredients: [fish]
  bacalhau_a_bras:
    target: bacalhau à Brás
    english: salt cod with egg and straw potatoes
    description: Shredded cod scrambled with egg, onion and fine chips.
    usualIngredients: [fish, egg]
  bacalhau_com_natas:
    target: bacalhau com natas
    english: salt cod baked with cream
    description: Flaked cod and potato baked in white sauce and cream.
    usualIngredients: [fish, milk, gluten]
  bacalhau_a_gomes_de_sa:
    target: bacalhau à Gomes de Sá
    english: salt cod with potato and boiled egg
    description: Flaked cod softened in milk and baked with potato, onion and olives.
    usualIngredients: [fish, egg, milk]
  bacalhau_a_lagareiro:
    target: bacalhau à lagareiro
    english: roast salt cod in olive oil
    description: A thick piece of cod with garlic and crushed potatoes.
    usualIngredients: [fish]
  bacalhau_com_broa:
    target: bacalhau com broa
    english: salt cod with a corn bread crust
    description: Cod baked under garlicky corn bread crumbs.
    usualIngredients: [fish, gluten]
  bacalhau_a_ze_do_pipo:
    target: bacalhau à Zé do Pipo
    english: salt cod baked with mayonnaise
    description: Cod with onion and mashed potato under mayonnaise.
    usualIngredients: [fish, egg, milk, mustard, gluten]
  bacalhau_a_minhota:
    target: bacalhau à minhota
    english: Minho fried salt cod
    description: Fried cod with onions and sliced fried potatoes.
    usualIngredients: [fish, gluten, sulphites]
  bacalhau_espiritual:
    target: bacalhau espiritual
    english: salt cod and carrot gratin
    description: Fine cod baked with carrot, bread and white sauce.
    usualIngredients: [fish, milk, gluten, egg]
  bacalhau_com_todos:
    target: bacalhau com todos
    english: boiled salt cod with vegetables
    description: Cod with chickpeas, potato, cabbage and boiled egg.
    usualIngredients: [fish, egg]
  meia_desfeita:
    target: meia-desfeita
    english: salt cod and chickpea salad
    description: Flaked cod with chickpeas, onion, egg and vinegar.
    usualIngredients: [fish, egg, sulphites]
  sardinhas_assadas:
    target: sardinhas assadas
    english: grilled sardines
    description: Whole sardines cooked over charcoal.
    usualIngredients: [fish]
  petingas:
    target: petingas
    english: small fried sardines
    description: Tiny sardines floured and fried whole.
    usualIngredients: [fish, gluten]
  carapau:
    target: carapau
    english: horse mackerel
    description: A small oily fish, usually grilled whole.
    usualIngredients: [fish]
  jaquinzinhos:
    target: jaquinzinhos
    english: small fried horse mackerel
    description: Tiny fish floured, fried and eaten whole.
    usualIngredients: [fish, gluten]
  dourada:
    target: dourada
    english: gilt-head bream
    description: A white fish, usually grilled whole.
    usualIngredients: [fish]
  robalo:
    target: robalo
    english: sea bass
    description: A white fish, usually grilled whole.
    usualIngredients: [fish]
  pescada:
    target: pescada
    english: hake
    description: A mild white fish, often boiled.
    usualIngredients: [fish]
  filetes_de_pescada:
    target: filetes de pescada
    english: fried hake fillets
    description: Hake fried in flour and egg.
    usualIngredients: [fish, gluten, egg]
  linguado:
    target: linguado
    english: sole
    description: A flat fish, grilled or fried.
    usualIngredients: [fish]
  cherne:
    target: cherne
    english: wreckfish
    description: A large, firm white fish served in steaks.
    usualIngredients: [fish]
  garoupa:
    target: garoupa
    english: grouper
    description: A firm white fish.
    usualIngredients: [fish]
  corvina:
    target: corvina
    english: meagre
    description: A large white fish, like sea bass.
    usualIngredients: [fish]
  pargo:
    target: pargo
    english: red porgy
    description: A large sea bream, often baked.
    usualIngredients: [fish]
  sargo:
    target: sargo
    english: white bream
    description: A small sea bream, grilled whole.
    usualIngredients: [fish]
  salmonete:
    target: salmonete
    english: red mullet
    description: A small red fish, sometimes served with a sauce of its liver.
    usualIngredients: [fish]
  salmao:
    target: salmão
    english: salmon
    description: Usually a grilled steak.
    usualIngredients: [fish]
  cavala:
    target: cavala
    english: mackerel
    description: An oily fish, grilled or tinned.
    usualIngredients: [fish]
  truta:
    target: truta
    english: trout
    description: A river fish, in the north often fried with cured ham.
    usualIngredients: [fish, meat, pork, gluten]
  raia:
    target: raia
    english: skate
    description: Skate wing, boiled or fried.
    usualIngredients: [fish]
  tamboril:
    target: tamboril
    english: monkfish
    description: A firm white fish.
    usualIngredients: [fish]
  espadarte:
    target: espadarte
    english: swordfish
    description: A meaty fish steak.
    usualIngredients: [fish]
  peixe_espada:
    target: peixe-espada
    english: scabbardfish
    description: A long, flat white fish, grilled or fried.
    usualIngredients: [fish]
  espada_com_banana:
    target: espada com banana
    english: scabbardfish with banana
    description: Madeiran battered fillet with fried banana.
    usualIngredients: [fish, gluten, egg]
  bife_de_atum:
    target: bife de atum
    english: tuna steak
    description: Fresh tuna, often fried with onions and wine.
    usualIngredients: [fish, alcohol, sulphites]
  enguias:
    target: enguias
    english: eels
    description: Small eels, fried or stewed.
    usualIngredients: [fish, gluten, alcohol, sulphites]
  arroz_de_lampreia:
    target: arroz de lampreia
    english: lamprey rice
    description: Lamprey cooked in its blood and red wine, often with cured pork.
    usualIngredients: [fish, alcohol, sulphites, meat, pork]
  savel:
    target: sável
    english: shad
    description: A river fish, sliced thin and fried.
    usualIngredients: [fish, gluten]
  caldeirada:
    target: caldeirada
    english: fish stew
    description: Mixed fish layered with potato, tomato and peppers, often with shellfish.
    usualIngredients: [fish, alcohol, sulphites, molluscs, crustaceans]
  arroz_de_tamboril:
    target: arroz de tamboril
    english: monkfish rice
    description: Soupy tomato rice with monkfish and prawns.
    usualIngredients: [fish, crustaceans, molluscs, alcohol, sulphites]
  massada_de_peixe:
    target: massada de peixe
    english: fish and pasta stew
    description: Fish and short pasta in tomato broth, often with prawns and clams.
    usualIngredients: [fish, gluten, crustaceans, molluscs, alcohol, sulphites]
  cataplana_de_peixe:
    target: cataplana de peixe
    english: copper-pan fish stew
    description: Fish steamed with peppers, clams and prawns.
    usualIngredients: [fish, crustaceans, molluscs, alcohol, sulphites]
  abrotea:
    target: abrótea
    english: forkbeard
    description: A mild white fish, common in the Azores.
    usualIngredients: [fish]
  besugo:
    target: besugo
    english: axillary bream
    description: A small sea bream, grilled whole.
    usualIngredients: [fish]
  goraz:
    target: goraz
    english: blackspot bream
    description: A red sea bream, grilled or baked.
    usualIngredients: [fish]
  safio:
    target: safio
    english: conger eel
    description: A firm, bony fish used in stews.
    usualIngredients: [fish]
Seafood:
  ameijoas_a_bulhao_pato:
    target: amêijoas à Bulhão Pato
    english: clams in garlic and coriander
    description: Clams opened in olive oil, usually with white wine.
    usualIngredients: [molluscs, alcohol, sulphites]
  conquilhas:
    target: conquilhas
    english: wedge clams
    description: Tiny clams cooked with garlic and coriander.
    usualIngredients: [molluscs, alcohol, sulphites]
  berbigao:
    target: berbigão
    english: cockles
    description: Cockles steamed with garlic.
    usualIngredients: [molluscs, alcohol, sulphites]
  lingueirao:
    target: lingueirão
    english: razor clams
    description: Long clams, grilled or cooked in rice.
    usualIngredients: [molluscs]
  mexilhoes:
    target: mexilhões
    english: mussels
    description: Mussels, usually steamed with onion and wine.
    usualIngredients: [molluscs, alcohol, sulphites]
  ostras:
    target: ostras
    english: oysters
    description: Served raw with lemon.
    usualIngredients: [molluscs]
  lapas:
    target: lapas
    english: limpets
    description: Limpets grilled in garlic butter, on the islands.
    usualIngredients: [molluscs, milk]
  buzios:
    target: búzios
    english: whelks
    description: Boiled sea snails.
    usualIngredients: [molluscs]
  vieiras:
    target: vieiras
    english: scallops
    description: Scallops, usually seared in butter.
    usualIngredients: [molluscs, milk]
  percebes:
    target: percebes
    english: goose barnacles
    description: Boiled barnacles that you twist open.
    usualIngredients: [crustaceans]
  cracas:
    target: cracas
    english: Azores barnacles
    description: Rock barnacles boiled in sea water.
    usualIngredients: [crustaceans]
  camarao:
    target: camarão
    english: prawns
    description: Often boiled and served cold in the shell.
    usualIngredients: [crustaceans, sulphites]
  gambas_ao_alho:
    target: gambas ao alho
    english: garlic prawns
    description: Prawns fried in oil with garlic and wine.
    usualIngredients: [crustaceans, alcohol, sulphites]
  carabineiro:
    target: carabineiro
    english: scarlet prawn
    description: A very large red prawn, priced by weight.
    usualIngredients: [crustaceans, sulphites]
  lagostim:
    target: lagostim
    english: langoustine
    description: A small, slender lobster.
    usualIngredients: [crustaceans]
  lagosta:
    target: lagosta
    english: spiny lobster
    description: Boiled or grilled, and priced by weight.
    usualIngredients: [crustaceans]
  lavagante:
    target: lavagante
    english: lobster
    description: Clawed lobster, priced by weight.
    usualIngredients: [crustaceans]
  cavaco:
    target: cavaco
    english: slipper lobster
    description: A flat lobster of the islands.
    usualIngredients: [crustaceans]
  sapateira_recheada:
    target: sapateira recheada
    english: dressed crab
    description: Brown crab with its meat mixed with egg, mayonnaise, mustard and beer.
    usualIngredients: [crustaceans, egg, mustard, gluten, alcohol, sulphites]
  santola:
    target: santola
    english: spider crab
    description: A large crab, boiled and served cold.
    usualIngredients: [crustaceans]
  polvo_a_lagareiro:
    target: polvo à lagareiro
    english: roast octopus
    description: Octopus with garlic, olive oil and crushed potatoes.
    usualIngredients: [molluscs]
  arroz_de_polvo:
    target: arroz de polvo
    english: octopus rice
    description: Moist rice with octopus and wine.
    usualIngredients: [molluscs, alcohol, sulphites]
  filetes_de_polvo:
    target: filetes de polvo
    english: fried octopus
    description: Octopus fried in flour and egg.
    usualIngredients: [molluscs, gluten, egg]
  lulas_grelhadas:
    target: lulas grelhadas
    english: grilled squid
    description: Whole squid with garlic and oil or butter.
    usualIngredients: [molluscs, milk]
  lulas_recheadas:
    target: lulas recheadas
    english: stuffed squid
    description: Squid filled with chouriço or ham, in tomato sauce.
    usualIngredients: [molluscs, meat, pork, alcohol, sulphites]
  choco_frito:
    target: choco frito
    english: fried cuttlefish
    description: Floured strips of cuttlefish, a Setúbal speciality.
    usualIngredients: [molluscs, gluten, alcohol, sulphites]
  chocos_com_tinta:
    target: chocos com tinta
    english: cuttlefish with ink
    description: Small cuttlefish cooked whole with their ink.
    usualIngredients: [molluscs]
  arroz_de_marisco:
    target: arroz de marisco
    english: seafood rice
    description: Soupy rice with prawns, crab, clams and mussels.
    usualIngredients: [crustaceans, molluscs, fish, alcohol, sulphites]
  acorda_de_marisco:
    target: açorda de marisco
    english: seafood bread porridge
    description: Mashed bread with shellfish, garlic and a raw yolk.
    usualIngredients: [crustaceans, molluscs, gluten, egg, fish, alcohol, sulphites]
  cataplana_de_marisco:
    target: cataplana de marisco
    english: copper-pan seafood stew
    description: Shellfish steamed with tomato and peppers, often with chouriço.
    usualIngredients: [crustaceans, molluscs, fish, alcohol, sulphites, meat, pork]
  mariscada:
    target: mariscada
    english: seafood platter
    description: A selection of shellfish to share.
    usualIngredients: [crustaceans, molluscs, sulphites]
  feijoada_de_choco:
    target: feijoada de choco
    english: cuttlefish and bean stew
    description: White beans with cuttlefish and chouriço.
    usualIngredients: [molluscs, meat, pork, alcohol, sulphites]
  xerem:
    target: xerém
    english: maize porridge with clams
    description: An Algarve dish of maize meal, clams and bacon.
    usualIngredients: [molluscs, meat, pork, alcohol, sulphites]
Meat dishes:
  cozido_a_portuguesa:
    target: cozido à portuguesa
    english: Portuguese boiled dinner
    description: Beef, pork, ear, sausages, cabbage and roots boiled together.
    usualIngredients: [meat, pork, offal, gluten, alcohol, sulphites]
  cozido_das_furnas:
    target: cozido das Furnas
    english: Furnas stew
    description: Meats, sausages and vegetables cooked in volcanic ground.
    usualIngredients: [meat, pork, offal, gluten, alcohol, sulphites]
  feijoada_a_transmontana:
    target: feijoada à transmontana
    english: pork and bean stew
    description: Red beans with pork, ear, sausages and cabbage.
    usualIngredients: [meat, pork, offal, gluten, alcohol, sulphites]
  tripas_a_moda_do_porto:
    target: tripas à moda do Porto
    english: Porto tripe stew
    description: Tripe with white beans, pork and sausage.
    usualIngredients: [meat, pork, offal, alcohol, sulphites]
  dobrada:
    target: dobrada
    english: tripe and beans
    description: Tripe stewed with white beans and chouriço.
    usualIngredients: [meat, pork, offal, gluten, alcohol, sulphites]
  francesinha:
    target: francesinha
    english: Porto meat sandwich
    description: Steak, ham and sausage under melted cheese and beer sauce, which may contain shellfish.
    usualIngredients: [meat, pork, gluten, milk, egg, alcohol, sulphites, mustard, crustaceans]
  carne_de_porco_a_alentejana:
    target: carne de porco à alentejana
    english: pork with clams
    description: Marinated pork fried with clams, potatoes and pickles.
    usualIngredients: [meat, pork, molluscs, alcohol, sulphites]
  carne_de_porco_a_portuguesa:
    target: carne de porco à portuguesa
    english: fried pork and potatoes
    description: Marinated pork cubes with potatoes and pickles.
    usualIngredients: [meat, pork, alcohol, sulphites]
  rojoes:
    target: rojões
    english: fried pork chunks
    description: Marinated pork fried in lard, often with blood and floured tripe.
    usualIngredients: [meat, pork, offal, alcohol, sulphites, gluten]
  leitao_assado:
    target: leitão assado
    english: roast suckling pig
    description: Crisp-skinned piglet with garlic and pepper sauce.
    usualIngredients: [meat, pork]
  alheira:
    target: alheira
    english: bread sausage
    description: A smoked sausage of bread, poultry and usually pork, served with egg.
    usualIngredients: [meat, pork, gluten, egg]
  bitoque:
    target: bitoque
    english: steak with egg and chips
    description: A thin beef or pork steak in garlic sauce with a fried egg.
    usualIngredients: [meat, pork, egg, alcohol, sulphites, milk, mustard]
  bife_a_portuguesa:
    target: bife à portuguesa
    english: Portuguese steak
    description: Beef in garlic and wine sauce, topped with cured ham.
    usualIngredients: [meat, pork, alcohol, sulphites, milk]
  bife_a_cafe:
    target: bife à café
    english: steak in cream sauce
    description: Beef in a sauce of butter, cream and mustard.
    usualIngredients: [meat, milk, mustard]
  bife_na_pedra:
    target: bife na pedra
    english: steak on a stone
    description: Raw beef that you cook on a hot stone.
    usualIngredients: [meat]
  prego_no_prato:
    target: prego no prato
    english: thin steak on a plate
    description: Garlic steak with egg and chips, often with ham.
    usualIngredients: [meat, pork, egg, milk, mustard, alcohol, sulphites]
  posta_mirandesa:
    target: posta mirandesa
    english: Miranda steak
    description: A thick grilled cut of beef with garlic and vinegar dressing.
    usualIngredients: [meat, sulphites]
  espetada:
    target: espetada
    english: meat skewer
    description: Grilled meat on a skewer, often pork on the mainland and beef with garlic butter in Madeira.
    usualIngredients: [meat, pork, milk]
  picado:
    target: picado
    english: Madeiran fried beef
    description: Beef cubes in sauce with chips, shared from one dish.
    usualIngredients: [meat, alcohol, sulphites, milk, gluten]
  alcatra:
    target: alcatra
    english: Terceira pot roast
    description: Beef slow-cooked with bacon and wine; on the mainland, the word means rump.
    usualIngredients: [meat, pork, alcohol, sulphites, milk]
  carne_assada:
    target: carne assada
    english: roast meat
    description: Sliced roast beef or pork in wine gravy.
    usualIngredients: [meat, pork, alcohol, sulphites]
  vitela_assada:
    target: vitela assada
    english: roast veal
    description: Veal roasted with wine and potatoes, often with lard.
    usualIngredients: [meat, pork, alcohol, sulphites]
  jardineira:
    target: jardineira
    english: meat and vegetable stew
    description: Beef with peas, carrot, potato and chouriço.
    usualIngredients: [meat, pork, alcohol, sulphites]
  frango_no_churrasco:
    target: frango no churrasco
    english: barbecued chicken
    description: Flattened chicken grilled over charcoal, with chilli if you wish.
    usualIngredients: [meat, alcohol, sulphites]
  frango_na_pucara:
    target: frango na púcara
    english: potted chicken
    description: Chicken baked with ham, port, brandy and mustard.
    usualIngredients: [meat, pork, alcohol, sulphites, mustard, milk]
  arroz_de_cabidela:
    target: arroz de cabidela
    english: chicken blood rice
    description: Chicken and rice cooked with the bird’s blood and vinegar, often with chouriço.
    usualIngredients: [meat, pork, offal, alcohol, sulphites]
  arroz_de_pato:
    target: arroz de pato
    english: duck rice
    description: Baked rice and shredded duck topped with chouriço.
    usualIngredients: [meat, pork, alcohol, sulphites]
  arroz_de_sarrabulho:
    target: arroz de sarrabulho
    english: pork blood rice
    description: Rice cooked with shredded meats and pig’s blood.
    usualIngredients: [meat, pork, offal, gluten, alcohol, sulphites]
  cabrito_assado:
    target: cabrito assado
    english: roast kid
    description: Young goat roasted with wine, lard and garlic.
    usualIngredients: [meat, pork, alcohol, sulphites]
  chanfana:
    target: chanfana
    english: goat in red wine
    description: Old goat slow-cooked in wine, often with lard.
    usualIngredients: [meat, pork, alcohol, sulphites]
  ensopado_de_borrego:
    target: ensopado de borrego
    english: lamb stew
    description: Lamb in broth over slices of bread, often cooked with lard.
    usualIngredients: [meat, pork, gluten, alcohol, sulphites]
  coelho_a_cacador:
    target: coelho à caçador
    english: hunter’s rabbit
    description: Rabbit stewed in red wine, often with bacon.
    usualIngredients: [meat, pork, alcohol, sulphites]
  iscas:
    target: iscas
    english: fried liver
    description: Thin pork liver marinated in wine and garlic.
    usualIngredients: [meat, pork, offal, alcohol, sulphites]
  pezinhos_de_coentrada:
    target: pezinhos de coentrada
    english: trotters with coriander
    description: Pig’s feet in thickened garlic and vinegar sauce.
    usualIngredients: [meat, pork, offal, gluten, sulphites]
  favas_com_chourico:
    target: favas com chouriço
    english: broad beans with sausage
    description: Broad beans stewed with pork, chouriço and black pudding.
    usualIngredients: [meat, pork, offal, gluten, alcohol, sulphites]
  ervilhas_com_ovos:
    target: ervilhas com ovos
    english: peas with poached eggs
    description: Peas stewed with chouriço and bacon.
    usualIngredients: [meat, pork, egg, alcohol, sulphites]
  maranho:
    target: maranho
    english: stuffed goat stomach
    description: A casing filled with goat, ham, rice and mint.
    usualIngredients: [meat, pork, offal, alcohol, sulphites]
  rancho:
    target: rancho
    english: chickpea and meat stew
    description: Chickpeas, pasta, pork and sausages.
    usualIngredients: [meat, pork, gluten, alcohol, sulphites]
  empadao:
    target: empadão
    english: cottage pie
    description: Minced meat baked under mashed potato.
    usualIngredients: [meat, pork, milk, egg, alcohol, sulphites]
  almondegas:
    target: almôndegas
    english: meatballs
    description: Beef and pork meatballs in tomato sauce.
    usualIngredients: [meat, pork, gluten, egg, milk, alcohol, sulphites]
  panados:
    target: panados
    english: breaded cutlets
    description: Thin pork or poultry fried in breadcrumbs.
    usualIngredients: [meat, pork, gluten, egg]
  grelhada_mista:
    target: grelhada mista
    english: mixed grill
    description: Several grilled meats and sausage.
    usualIngredients: [meat, pork, alcohol, sulphites]
  carne_de_vinha_dalhos:
    target: carne de vinha-d’alhos
    english: wine and garlic pork
    description: Pork marinated in wine and vinegar, then fried, with bread.
    usualIngredients: [meat, pork, alcohol, sulphites, gluten]
Meats and cuts:
  vaca:
    target: vaca
    english: beef
    description: Meat from adult cattle.
    usualIngredients: [meat]
  novilho:
    target: novilho
    english: young beef
    description: Meat from a young bullock.
    usualIngredients: [meat]
  vitela:
    target: vitela
    english: veal
    description: Meat from a calf.
    usualIngredients: [meat]
  porco_preto:
    target: porco preto
    english: black pig
    description: Marbled pork from the Alentejo breed.
    usualIngredients: [meat, pork]
  borrego:
    target: borrego
    english: lamb
    description: Meat from a young sheep.
    usualIngredients: [meat]
  frango:
    target: frango
    english: chicken
    description: Young chicken.
    usualIngredients: [meat]
  peru:
    target: peru
    english: turkey
    description: Usually thin steaks of breast.
    usualIngredients: [meat]
  pato:
    target: pato
    english: duck
    description: Usually roasted or baked with rice.
    usualIngredients: [meat]
  codorniz:
    target: codorniz
    english: quail
    description: A small bird, grilled or fried.
    usualIngredients: [meat]
  perdiz:
    target: perdiz
    english: partridge
    description: A game bird, usually stewed with wine and bacon.
    usualIngredients: [meat, pork, alcohol, sulphites]
  javali:
    target: javali
    english: wild boar
    description: A game meat, usually stewed in wine.
    usualIngredients: [meat, pork, alcohol, sulphites]
  veado:
    target: veado
    english: venison
    description: Deer meat.
    usualIngredients: [meat]
  febras:
    target: febras
    english: pork steaks
    description: Thin, lean slices, usually grilled.
    usualIngredients: [meat, pork, alcohol, sulphites]
  secretos:
    target: secretos
    english: marbled pork cut
    description: A thin, fatty cut of black pig, grilled.
    usualIngredients: [meat, pork]
  plumas:
    target: plumas
    english: pork loin tip
    description: A tender cut of black pig, grilled.
    usualIngredients: [meat, pork]
  lagartos:
    target: lagartos
    english: pork strips
    description: Long strips from beside the loin, grilled.
    usualIngredients: [meat, pork]
  entremeada:
    target: entremeada
    english: pork belly
    description: Grilled slices of streaky pork.
    usualIngredients: [meat, pork]
  entrecosto:
    target: entrecosto
    english: spare ribs
    description: Pork ribs, grilled or roasted.
    usualIngredients: [meat, pork]
  bochechas:
    target: bochechas
    english: cheeks
    description: Pork cheeks, usually braised in wine.
    usualIngredients: [meat, pork, alcohol, sulphites]
  pernil:
    target: pernil
    english: pork leg
    description: Slow-roasted shank or leg.
    usualIngredients: [meat, pork, alcohol, sulphites]
  costeleta:
    target: costeleta
    english: chop
    description: A pork, veal or lamb chop.
    usualIngredients: [meat, pork]
  lombo:
    target: lombo
    english: loin or fillet
    description: Pork loin or beef fillet; also a thick cut of fish.
    usualIngredients: [meat, pork]
  vazia:
    target: vazia
    english: sirloin
    description: A beef steak with a rim of fat.
    usualIngredients: [meat]
  picanha:
    target: picanha
    english: rump cap
    description: Grilled slices of beef with their fat.
    usualIngredients: [meat]
  naco:
    target: naco
    english: thick steak
    description: A thick chunk, usually of beef.
    usualIngredients: [meat]
  figado:
    target: fígado
    english: liver
    description: Usually from pork or veal.
    usualIngredients: [meat, pork, offal]
  lingua:
    target: língua
    english: tongue
    description: Ox tongue, usually stewed.
    usualIngredients: [meat, offal, alcohol, sulphites]
  toucinho:
    target: toucinho
    english: pork fat
    description: Fatty bacon used in soups and stews.
    usualIngredients: [meat, pork]
  coelho:
    target: coelho
    english: rabbit
    description: Grilled or stewed on the bone.
    usualIngredients: [meat, alcohol, sulphites]
  cabrito:
    target: cabrito
    english: kid
    description: Meat from a young goat.
    usualIngredients: [meat]
  salsicha:
    target: salsicha
    english: sausage
    description: A fresh pork sausage or a frankfurter.
    usualIngredients: [meat, pork]
Sides and bread:
  batatas_fritas:
    target: batatas fritas
    english: chips
    description: Fried potatoes; also the word for crisps.
  batata_cozida:
    target: batata cozida
    english: boiled potato
    description: Plain boiled potatoes.
  batatas_a_murro:
    target: batatas a murro
    english: crushed potatoes
    description: Small potatoes roasted in their skins with garlic and oil.
  batata_doce:
    target: batata-doce
    english: sweet potato
    description: Baked, boiled or fried.
  pure:
    target: puré
    english: mash
    description: Potato mashed with milk and butter.
    usualIngredients: [milk, egg]
  arroz_branco:
    target: arroz branco
    english: plain rice
    description: White rice cooked with garlic or onion.
  arroz_de_tomate:
    target: arroz de tomate
    english: tomato rice
    description: Moist rice with tomato and onion.
  arroz_de_feijao:
    target: arroz de feijão
    english: bean rice
    description: Moist rice with red beans, often flavoured with chouriço.
    usualIngredients: [meat, pork, alcohol, sulphites]
  migas:
    target: migas
    english: fried bread mash
    description: Bread cooked with garlic, usually in pork fat.
    usualIngredients: [gluten, meat, pork]
  esparregado:
    target: esparregado
    english: creamed greens
    description: Puréed spinach or turnip tops with flour and milk.
    usualIngredients: [gluten, milk, sulphites]
  grelos:
    target: grelos
    english: turnip tops
    description: Slightly bitter greens, boiled or tossed in garlic.
  legumes_salteados:
    target: legumes salteados
    english: sautéed vegetables
    description: Vegetables tossed in oil and garlic.
  feijao_verde:
    target: feijão-verde
    english: green beans
    description: Flat green beans, usually boiled.
  feijao_frade:
    target: feijão-frade
    english: black-eyed beans
    description: Usually a cold salad with onion and vinegar.
    usualIngredients: [sulphites]
  salada_mista:
    target: salada mista
    english: mixed salad
    description: Lettuce, tomato and onion, usually with vinegar.
    usualIngredients: [sulphites]
  salada_russa:
    target: salada russa
    english: Russian salad
    description: Diced potato, carrot and peas with egg and mayonnaise.
    usualIngredients: [egg, mustard]
  pimentos_assados:
    target: pimentos assados
    english: roast peppers
    description: Strips of grilled pepper in oil and vinegar.
    usualIngredients: [sulphites]
  milho_frito:
    target: milho frito
    english: fried maize cubes
    description: Madeiran cubes of maize porridge, often made with lard.
    usualIngredients: [meat, pork]
  ovo_estrelado:
    target: ovo estrelado
    english: fried egg
    description: An egg fried in oil.
    usualIngredients: [egg]
  broa:
    target: broa
    english: corn bread
    description: Dense maize bread that also has rye or wheat.
    usualIngredients: [gluten]
  papo_seco:
    target: papo-seco
    english: white roll
    description: A light, crusty roll.
    usualIngredients: [gluten]
  bolo_do_caco:
    target: bolo do caco
    english: Madeiran flatbread
    description: A round wheat and sweet potato bread with garlic butter.
    usualIngredients: [gluten, milk]
  bolo_levedo:
    target: bolo lêvedo
    english: Azores muffin
    description: A sweet, flat bread cooked on a griddle.
    usualIngredients: [gluten, egg, milk]
  torrada:
    target: torrada
    english: buttered toast
    description: Thick toast with plenty of butter.
    usualIngredients: [gluten, milk]
  castanhas_assadas:
    target: castanhas assadas
    english: roast chestnuts
    description: Chestnuts roasted with salt in autumn.
  pao_alentejano:
    target: pão alentejano
    english: Alentejo bread
    description: A dense, slightly sour wheat loaf.
    usualIngredients: [gluten]
Desserts and cakes:
  pastel_de_nata:
    target: pastel de nata
    english: custard tart
    description: Puff pastry filled with scorched egg custard.
    usualIngredients: [gluten, egg, milk]
  arroz_doce:
    target: arroz-doce
    english: rice pudding
    description: Cold rice pudding with lemon and cinnamon.
    usualIngredients: [milk, egg]
  leite_creme:
    target: leite-creme
    english: burnt custard
    description: Soft custard with a burnt sugar top.
    usualIngredients: [milk, egg, gluten]
  pudim_flan:
    target: pudim flan
    english: crème caramel
    description: Set egg custard with caramel.
    usualIngredients: [milk, egg]
  pudim_abade_de_priscos:
    target: pudim Abade de Priscos
    english: bacon and port pudding
    description: A rich yolk pudding made with pork fat and port.
    usualIngredients: [egg, meat, pork, alcohol, sulphites]
  mousse_de_chocolate:
    target: mousse de chocolate
    english: chocolate mousse
    description: Chocolate whipped with raw egg and butter.
    usualIngredients: [egg, milk, soy]
  baba_de_camelo:
    target: baba de camelo
    english: caramel mousse
    description: Cooked condensed milk and raw egg, topped with almond.
    usualIngredients: [milk, egg, tree_nuts]
  serradura:
    target: serradura
    english: biscuit and cream pudding
    description: Whipped cream layered with crushed biscuit.
    usualIngredients: [milk, gluten]
  doce_da_casa:
    target: doce da casa
    english: house pudding
    description: Usually layers of condensed milk custard, biscuit and cream.
    usualIngredients: [milk, gluten, egg]
  bolo_de_bolacha:
    target: bolo de bolacha
    english: biscuit cake
    description: Coffee-soaked biscuits layered with buttercream.
    usualIngredients: [gluten, milk, egg]
  molotof:
    target: molotof
    english: meringue pudding
    description: Soft baked egg white with caramel or yolk sauce.
    usualIngredients: [egg]
  farofias:
    target: farófias
    english: floating islands
    description: Poached meringue in custard.
    usualIngredients: [egg, milk, gluten]
  sericaia:
    target: sericaia
    english: Alentejo cinnamon pudding
    description: A soft baked egg pudding served with a plum.
    usualIngredients: [egg, milk, gluten]
  encharcada:
    target: encharcada
    english: egg yolk sweet
    description: Yolks cooked in syrup with cinnamon.
    usualIngredients: [egg]
  toucinho_do_ceu:
    target: toucinho do céu
    english: almond and yolk cake
    description: A dense convent cake, traditionally made with lard.
    usualIngredients: [egg, tree_nuts, gluten, meat, pork, milk]
  pao_de_lo:
    target: pão de ló
    english: sponge cake
    description: An egg-rich sponge, sometimes left runny inside.
    usualIngredients: [egg, gluten]
  pao_de_rala:
    target: pão de rala
    english: Évora almond sweet
    description: Almond paste filled with egg threads and squash jam.
    usualIngredients: [tree_nuts, egg, gluten]
  ovos_moles:
    target: ovos moles
    english: Aveiro egg sweets
    description: Sweet yolk cream in wafer shells.
    usualIngredients: [egg, gluten]
  fios_de_ovos:
    target: fios de ovos
    english: egg threads
    description: Strands of yolk cooked in syrup.
    usualIngredients: [egg]
  trouxas_de_ovos:
    target: trouxas de ovos
    english: egg rolls in syrup
    description: Rolled sheets of yolk in syrup.
    usualIngredients: [egg]
  queijada:
    target: queijada
    english: cheese tart
    description: A small sweet tart of fresh cheese or milk.
    usualIngredients: [milk, egg, gluten]
  travesseiro:
    target: travesseiro
    english: Sintra almond pastry
    description: Puff pastry filled with egg and almond cream.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  pastel_de_tentugal:
    target: pastel de Tentúgal
    english: Tentúgal pastry
    description: Paper-thin pastry around egg cream.
    usualIngredients: [gluten, egg, milk]
  pastel_de_feijao:
    target: pastel de feijão
    english: bean tart
    description: A sweet tart of white beans and almond.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  torta_de_azeitao:
    target: torta de Azeitão
    english: Azeitão roll
    description: A small sponge roll filled with egg cream.
    usualIngredients: [egg, gluten]
  torta_de_laranja:
    target: torta de laranja
    english: orange roll
    description: A moist rolled cake of egg and orange.
    usualIngredients: [egg, gluten]
  tarte_de_amendoa:
    target: tarte de amêndoa
    english: almond tart
    description: A tart topped with caramelised almonds.
    usualIngredients: [tree_nuts, gluten, egg, milk]
  bola_de_berlim:
    target: bola de Berlim
    english: doughnut
    description: A sugared doughnut, often filled with custard.
    usualIngredients: [gluten, egg, milk]
  bolo_de_arroz:
    target: bolo de arroz
    english: rice muffin
    description: A plain cake of rice flour and wheat flour.
    usualIngredients: [gluten, egg, milk]
  pao_de_deus:
    target: pão de Deus
    english: coconut bun
    description: A sweet bun with a coconut and egg topping.
    usualIngredients: [gluten, egg, milk]
  jesuita:
    target: jesuíta
    english: iced puff pastry
    description: A triangular pastry with a crisp meringue top.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  mil_folhas:
    target: mil-folhas
    english: millefeuille
    description: Layers of puff pastry and cream.
    usualIngredients: [gluten, egg, milk]
  queque:
    target: queque
    english: muffin
    description: A small plain cake with a fluted edge.
    usualIngredients: [gluten, egg, milk]
  bolo_rei:
    target: bolo-rei
    english: Christmas crown cake
    description: A ring of sweet bread with nuts, candied fruit and port.
    usualIngredients: [gluten, egg, milk, tree_nuts, alcohol, sulphites]
  bolo_de_mel:
    target: bolo de mel
    english: Madeira molasses cake
    description: A dark spiced cake with nuts, lard and Madeira wine.
    usualIngredients: [gluten, tree_nuts, milk, meat, pork, alcohol, sulphites]
  rabanadas:
    target: rabanadas
    english: French toast
    description: Fried bread with cinnamon and syrup, often with port.
    usualIngredients: [gluten, egg, milk, alcohol, sulphites]
  filhos:
    target: filhós
    english: festive fritter
    description: Fried dough with sugar and cinnamon.
    usualIngredients: [gluten, egg, milk, alcohol]
  sonhos:
    target: sonhos
    english: fried choux puffs
    description: Light balls of fried dough in sugar.
    usualIngredients: [gluten, egg, milk]
  farturas:
    target: farturas
    english: fairground fritters
    description: Long fried dough sticks with sugar and cinnamon.
    usualIngredients: [gluten]
  aletria:
    target: aletria
    english: vermicelli pudding
    description: Fine pasta cooked in sweet milk with yolks.
    usualIngredients: [gluten, egg, milk]
  dom_rodrigo:
    target: Dom Rodrigo
    english: Algarve egg sweet
    description: Egg threads and almond in coloured foil.
    usualIngredients: [egg, tree_nuts]
  morgado:
    target: morgado
    english: Algarve almond cake
    description: Almond paste filled with egg and squash jam.
    usualIngredients: [egg, tree_nuts]
  salame_de_chocolate:
    target: salame de chocolate
    english: chocolate salami
    description: A sliced roll of chocolate, butter, raw egg and biscuit.
    usualIngredients: [gluten, egg, milk, soy, tree_nuts]
  pera_bebeda:
    target: pera bêbeda
    english: pear in wine
    description: A pear poached in red wine.
    usualIngredients: [alcohol, sulphites]
  maca_assada:
    target: maçã assada
    english: baked apple
    description: An apple baked with cinnamon, often with port.
    usualIngredients: [alcohol, sulphites, milk]
  salada_de_frutas:
    target: salada de frutas
    english: fruit salad
    description: Chopped fresh fruit in juice.
  marmelada:
    target: marmelada
    english: quince paste
    description: Firm, sweet quince, often eaten with cheese.
  gelado:
    target: gelado
    english: ice cream
    description: Served by the scoop, or “bola”.
    usualIngredients: [milk, egg]
  tigelada:
    target: tigelada
    english: baked egg pudding
    description: Egg and milk baked in a clay dish.
    usualIngredients: [egg, milk, gluten]
  malassadas:
    target: malassadas
    english: island doughnuts
    description: Flat fried dough rolled in sugar.
    usualIngredients: [gluten, egg, milk]
  natas_do_ceu:
    target: natas do céu
    english: cream and egg pudding
    description: Layers of biscuit, cream and sweet yolk.
    usualIngredients: [milk, egg, gluten]
Drinks:
  bica:
    target: bica
    english: espresso (Lisbon)
    description: A small, strong coffee.
  cimbalino:
    target: cimbalino
    english: espresso (Porto)
    description: An old Porto name for an espresso.
  abatanado:
    target: abatanado
    english: long black coffee
    description: An espresso made with more water.
  galao:
    target: galão
    english: milky coffee in a glass
    description: A tall glass of hot milk with coffee.
    usualIngredients: [milk]
  meia_de_leite:
    target: meia de leite
    english: coffee with milk
    description: A large cup of half coffee and half milk.
    usualIngredients: [milk]
  garoto:
    target: garoto
    english: small milky coffee
    description: A small cup of milk with a little coffee.
    usualIngredients: [milk]
  pingado:
    target: pingado
    english: espresso with a drop of milk
    description: An espresso topped with a little milk.
    usualIngredients: [milk]
  carioca_de_limao:
    target: carioca de limão
    english: lemon peel tea
    description: Hot water poured over lemon peel.
  cafe_com_cheirinho:
    target: café com cheirinho
    english: laced espresso
    description: An espresso with a dash of brandy.
    usualIngredients: [alcohol]
  descafeinado:
    target: descafeinado
    english: decaf
    description: A decaffeinated espresso.
  cevada:
    target: cevada
    english: barley drink
    description: A hot coffee substitute of roasted barley.
    usualIngredients: [gluten]
  mazagran:
    target: mazagran
    english: iced lemon coffee
    description: Cold coffee with lemon and sugar, sometimes with rum.
    usualIngredients: [alcohol]
  sumo_natural:
    target: sumo natural
    english: fresh juice
    description: Juice squeezed to order, usually orange.
  limonada:
    target: limonada
    english: lemonade
    description: Still lemon juice with water and sugar.
  batido:
    target: batido
    english: milkshake
    description: Milk blended with fruit.
    usualIngredients: [milk]
  imperial:
    target: imperial
    english: small draught beer (south)
    description: A small glass of lager.
    usualIngredients: [gluten, alcohol]
  fino:
    target: fino
    english: small draught beer (north)
    description: A small glass of lager.
    usualIngredients: [gluten, alcohol]
  caneca:
    target: caneca
    english: large beer
    description: A mug of draught lager.
    usualIngredients: [gluten, alcohol]
  panache:
    target: panaché
    english: shandy
    description: Beer mixed with lemonade.
    usualIngredients: [gluten, alcohol]
  sidra:
    target: sidra
    english: cider
    description: Fermented apple juice.
    usualIngredients: [alcohol, sulphites]
  vinho_da_casa:
    target: vinho da casa
    english: house wine
    description: Sold by the glass or jug.
    usualIngredients: [alcohol, sulphites]
  vinho_verde:
    target: vinho verde
    english: young Minho wine
    description: A light, sharp and often slightly fizzy wine.
    usualIngredients: [alcohol, sulphites]
  vinho_tinto:
    target: vinho tinto
    english: red wine
    description: Sold by the glass, jug or bottle.
    usualIngredients: [alcohol, sulphites]
  vinho_branco:
    target: vinho branco
    english: white wine
    description: Served chilled.
    usualIngredients: [alcohol, sulphites]
  espumante:
    target: espumante
    english: sparkling wine
    description: Portuguese fizz; “bruto” is dry.
    usualIngredients: [alcohol, sulphites]
  vinho_do_porto:
    target: vinho do Porto
    english: port
    description: A strong, usually sweet fortified wine.
    usualIngredients: [alcohol, sulphites]
  vinho_da_madeira:
    target: vinho da Madeira
    english: Madeira wine
    description: A fortified wine, from dry to very sweet.
    usualIngredients: [alcohol, sulphites]
  moscatel:
    target: moscatel
    english: muscat wine
    description: A sweet fortified wine.
    usualIngredients: [alcohol, sulphites]
  sangria:
    target: sangria
    english: sangria
    description: Wine with fruit, soda and spirits.
    usualIngredients: [alcohol, sulphites]
  ginjinha:
    target: ginjinha
    english: sour cherry liqueur
    description: A sweet liqueur, served with or without the fruit.
    usualIngredients: [alcohol]
  poncha:
    target: poncha
    english: Madeiran punch
    description: Cane spirit with honey and citrus juice.
    usualIngredients: [alcohol]
  aguardente:
    target: aguardente
    english: brandy
    description: A strong spirit, usually from grapes.
    usualIngredients: [alcohol]
  bagaco:
    target: bagaço
    english: grape spirit
    description: A fiery clear spirit from grape skins.
    usualIngredients: [alcohol]
  medronho:
    target: medronho
    english: strawberry-tree spirit
    description: A strong fruit spirit from the south.
    usualIngredients: [alcohol]
  amendoa_amarga:
    target: amêndoa amarga
    english: bitter almond liqueur
    description: A sweet liqueur served with ice and lemon.
    usualIngredients: [alcohol, tree_nuts]
  jeropiga:
    target: jeropiga
    english: fortified grape juice
    description: A sweet drink served with roast chestnuts.
    usualIngredients: [alcohol, sulphites]
Cooking terms:
  couvert:
    target: couvert
    english: table appetisers
    description: Bread, olives and spreads brought unasked, which you pay for if you eat them.
    usualIngredients: [gluten, milk, fish]
  petiscos:
    target: petiscos
    english: small plates
    description: Snacks to share.
  entradas:
    target: entradas
    english: starters
    description: First courses.
  prato_do_dia:
    target: prato do dia
    english: dish of the day
    description: The day’s ready-cooked main course.
  dose:
    target: dose
    english: full portion
    description: Often enough for two people.
  meia_dose:
    target: meia dose
    english: half portion
    description: Usually enough for one person.
  acompanhamento:
    target: acompanhamento
    english: side dish
    description: What comes with the main course.
  sobremesa:
    target: sobremesa
    english: dessert
    description: The sweet course.
  preco_ao_quilo:
    target: preço ao quilo
    english: price per kilo
    description: The item is weighed, so ask for the total first.
  grelhado:
    target: grelhado
    english: grilled
    description: Cooked on a grill.
  na_brasa:
    target: na brasa
    english: chargrilled
    description: Cooked over embers.
  assado:
    target: assado
    english: roasted
    description: Cooked in the oven or over charcoal.
  no_forno:
    target: no forno
    english: baked
    description: Cooked in the oven.
  frito:
    target: frito
    english: fried
    description: Cooked in hot oil or lard.
  cozido:
    target: cozido
    english: boiled
    description: Cooked in water.
  estufado:
    target: estufado
    english: braised
    description: Cooked slowly in a covered pot.
  guisado:
    target: guisado
    english: stewed
    description: Cooked in pieces in a sauce.
  salteado:
    target: salteado
    english: sautéed
    description: Tossed in a hot pan.
  escalfado:
    target: escalfado
    english: poached
    description: Cooked gently in liquid.
  escalado:
    target: escalado
    english: butterflied
    description: Split open and grilled flat.
  panado:
    target: panado
    english: breaded
    description: Coated in egg and breadcrumbs, then fried.
    usualIngredients: [gluten, egg]
  recheado:
    target: recheado
    english: stuffed
    description: Served with a filling.
  gratinado:
    target: gratinado
    english: gratinated
    description: Browned on top, usually with cheese.
    usualIngredients: [milk]
  fumado:
    target: fumado
    english: smoked
    description: Cured over smoke.
  cru:
    target: cru
    english: raw
    description: Not cooked.
  mal_passado:
    target: mal passado
    english: rare
    description: Red in the middle.
  bem_passado:
    target: bem passado
    english: well done
    description: Cooked right through.
  picante:
    target: picante
    english: spicy
    description: Hot with chilli.
  piripiri:
    target: piripíri
    english: chilli sauce
    description: Hot chilli, usually in oil.
  caseiro:
    target: caseiro
    english: homemade
    description: Made on the premises.
  malandrinho:
    target: malandrinho
    english: soupy
    description: Said of rice served in plenty of broth.
  de_cebolada:
    target: de cebolada
    english: with onions
    description: Covered in soft fried onions, usually with wine or vinegar.
    usualIngredients: [alcohol, sulphites]
  de_escabeche:
    target: de escabeche
    english: pickled
    description: Fried, then marinated in vinegar and onion.
    usualIngredients: [sulphites]
  a_lagareiro:
    target: à lagareiro
    english: roasted in olive oil
    description: With plenty of oil, garlic and crushed potatoes.
  com_ovo_a_cavalo:
    target: com ovo a cavalo
    english: with an egg on top
    description: Topped with a fried egg.
    usualIngredients: [egg]
  molho_verde:
    target: molho verde
    english: green sauce
    description: Chopped parsley and onion in oil and vinegar.
    usualIngredients: [sulphites]
