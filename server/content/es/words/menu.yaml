Tapas and starters:
  patatas_bravas:
    target: patatas bravas
    english: spicy potatoes
    description: Fried potato chunks with a hot paprika sauce made with flour and stock, often with aioli.
    usualIngredients: [gluten, egg, sulphites, meat]
  patatas_alioli:
    target: patatas alioli
    english: garlic mayonnaise potatoes
    description: Boiled or fried potatoes in garlic mayonnaise.
    usualIngredients: [egg]
  papas_arrugadas:
    target: papas arrugadas
    english: wrinkled potatoes
    description: Small Canarian potatoes boiled in very salty water, served with mojo sauce.
    usualIngredients: [gluten, sulphites]
  papas_alinadas:
    target: papas aliñadas
    english: Cádiz potato salad
    description: Potatoes dressed with oil, sherry vinegar and onion, with tuna and egg.
    usualIngredients: [egg, fish, sulphites]
  croquetas:
    target: croquetas
    english: croquettes
    description: Breaded, fried rolls of béchamel, most often with ham.
    usualIngredients: [gluten, egg, milk, meat, pork]
  ensaladilla_rusa:
    target: ensaladilla rusa
    english: Russian salad
    description: Potato, carrot, peas and tuna in mayonnaise.
    usualIngredients: [egg, fish]
  pimientos_de_padron:
    target: pimientos de Padrón
    english: Padrón peppers
    description: Small green peppers fried and salted, with the odd hot one.
  pimientos_rellenos:
    target: pimientos rellenos
    english: stuffed peppers
    description: Red peppers filled with salt cod or meat in béchamel.
    usualIngredients: [gluten, egg, fish, milk, meat, pork]
  pan_con_tomate:
    target: pan con tomate
    english: tomato bread
    description: Bread rubbed with tomato, oil and salt.
    usualIngredients: [gluten]
  aceitunas:
    target: aceitunas
    english: olives
    description: Cured olives, sometimes stuffed with anchovy.
    usualIngredients: [fish]
  gilda:
    target: gilda
    english: Basque skewer
    description: An olive, an anchovy and pickled green chillies on a stick.
    usualIngredients: [fish, sulphites]
  banderillas:
    target: banderillas
    english: pickle skewers
    description: Sharp pickled vegetables on a stick, sometimes with anchovy.
    usualIngredients: [fish, sulphites]
  montadito:
    target: montadito
    english: small roll
    description: A little roll or slice of bread with a filling such as pork.
    usualIngredients: [gluten, meat, pork]
  tosta:
    target: tosta
    english: open sandwich
    description: A slice of toasted bread with a topping.
    usualIngredients: [gluten]
  bocadillo:
    target: bocadillo
    english: filled baguette
    description: A length of crusty bread with a filling.
    usualIngredients: [gluten]
  bocadillo_de_calamares:
    target: bocadillo de calamares
    english: squid roll
    description: A baguette filled with fried squid rings.
    usualIngredients: [gluten, molluscs, egg]
  serranito:
    target: serranito
    english: Seville pork roll
    description: A hot roll with pork loin, cured ham and fried green pepper.
    usualIngredients: [gluten, meat, pork]
  pepito_de_ternera:
    target: pepito de ternera
    english: steak roll
    description: A hot roll with a thin beef steak.
    usualIngredients: [gluten, meat]
  sandwich_mixto:
    target: sándwich mixto
    english: ham and cheese toastie
    description: Sliced bread toasted with cooked ham and cheese.
    usualIngredients: [gluten, milk, meat, pork]
  sandwich_vegetal:
    target: sándwich vegetal
    english: salad sandwich
    description: Lettuce, tomato and mayonnaise, usually with tuna and egg.
    usualIngredients: [gluten, egg, fish]
  empanada_gallega:
    target: empanada gallega
    english: Galician pie
    description: A flat pie filled with onion, pepper and tuna or meat.
    usualIngredients: [gluten, egg, fish, sulphites, meat, pork, alcohol]
  empanadillas:
    target: empanadillas
    english: small pasties
    description: Little pastry turnovers, usually of tuna, egg and tomato.
    usualIngredients: [gluten, egg, fish]
  bomba:
    target: bomba
    english: meat-filled potato ball
    description: A breaded ball of potato and mince with aioli and hot sauce.
    usualIngredients: [gluten, egg, meat, pork]
  tigres:
    target: tigres
    english: stuffed mussels
    description: Mussel shells filled with spicy mussel béchamel, breaded and fried.
    usualIngredients: [gluten, crustaceans, molluscs, egg, milk, sulphites, alcohol]
  tortillitas_de_camarones:
    target: tortillitas de camarones
    english: shrimp fritters
    description: Thin, crisp fritters of tiny whole shrimps.
    usualIngredients: [gluten, crustaceans]
  bunuelos_de_bacalao:
    target: buñuelos de bacalao
    english: salt cod fritters
    description: Puffy fried balls of salt cod and batter.
    usualIngredients: [gluten, egg, fish, milk]
  berenjenas_con_miel:
    target: berenjenas con miel
    english: aubergine with syrup
    description: Fried aubergine slices drizzled with cane syrup or honey.
    usualIngredients: [gluten, milk]
  torreznos:
    target: torreznos
    english: fried pork belly
    description: Thick strips of pork belly with crackling.
    usualIngredients: [meat, pork]
  chicharrones:
    target: chicharrones
    english: pork scratchings
    description: Fried pork pieces, or in Cádiz cold sliced roast belly.
    usualIngredients: [meat, pork]
  pincho_moruno:
    target: pincho moruno
    english: spiced skewer
    description: Grilled cubes of spiced pork, lamb or chicken.
    usualIngredients: [meat, pork]
  chorizo_a_la_sidra:
    target: chorizo a la sidra
    english: chorizo in cider
    description: Chorizo simmered in cider.
    usualIngredients: [sulphites, meat, pork, alcohol]
  caracoles:
    target: caracoles
    english: snails
    description: Snails in a spiced broth or a sauce with ham.
    usualIngredients: [gluten, molluscs, sulphites, meat, pork, alcohol]
  pringa:
    target: pringá
    english: stewed pork spread
    description: Shredded stew meat, fat and sausage in a roll.
    usualIngredients: [gluten, meat, pork, offal]
  hornazo:
    target: hornazo
    english: Salamanca meat pie
    description: A bread pie of pork loin, chorizo and ham.
    usualIngredients: [gluten, egg, meat, pork]
  coca_de_recapte:
    target: coca de recapte
    english: Catalan flatbread
    description: Flatbread with roast vegetables and sardine or sausage.
    usualIngredients: [gluten, fish, meat, pork]
  entremeses:
    target: entremeses
    english: cold starters
    description: A plate of cold meats and cheese.
    usualIngredients: [soy, milk, meat, pork]
  salpicon_de_marisco:
    target: salpicón de marisco
    english: seafood salad
    description: Cold chopped seafood, onion and pepper in vinaigrette.
    usualIngredients: [crustaceans, molluscs, egg, fish, sulphites]
  picos:
    target: picos
    english: breadsticks
    description: Small, hard breadsticks served with tapas.
    usualIngredients: [gluten]
  mollete:
    target: mollete
    english: soft roll
    description: A soft, flat roll, toasted for breakfast.
    usualIngredients: [gluten]
  tostada:
    target: tostada
    english: toast
    description: Toasted bread with tomato and oil, or butter and jam.
    usualIngredients: [gluten, milk]
Soups and stews:
  gazpacho:
    target: gazpacho
    english: cold tomato soup
    description: Raw tomato, pepper, cucumber and garlic blended with oil, vinegar and usually bread.
    usualIngredients: [gluten, sulphites]
  salmorejo:
    target: salmorejo
    english: thick cold tomato soup
    description: Tomato blended with bread and oil, topped with ham and boiled egg.
    usualIngredients: [gluten, egg, sulphites, meat, pork]
  ajoblanco:
    target: ajoblanco
    english: cold almond soup
    description: Almonds blended with bread, garlic, oil and vinegar, served with grapes.
    usualIngredients: [gluten, tree_nuts, sulphites]
  porra_antequerana:
    target: porra antequerana
    english: Antequera tomato cream
    description: A very thick cold purée of tomato and bread with tuna, egg or ham.
    usualIngredients: [gluten, egg, fish, sulphites, meat, pork]
  sopa_castellana:
    target: sopa castellana
    english: Castilian garlic soup
    description: Hot broth with bread, garlic, paprika, ham and egg.
    usualIngredients: [gluten, egg, meat, pork]
  sopa_de_ajo:
    target: sopa de ajo
    english: garlic soup
    description: Bread and garlic in paprika broth, usually with egg and ham.
    usualIngredients: [gluten, egg, meat, pork]
  sopa_de_fideos:
    target: sopa de fideos
    english: noodle soup
    description: Chicken and ham broth with thin noodles.
    usualIngredients: [gluten, celery, meat, pork]
  sopa_de_pescado:
    target: sopa de pescado
    english: fish soup
    description: Broth with fish and shellfish, often thickened with bread.
    usualIngredients: [gluten, crustaceans, molluscs, fish, celery, sulphites, alcohol]
  sopa_de_marisco:
    target: sopa de marisco
    english: seafood soup
    description: Rich broth with prawns, clams and mussels.
    usualIngredients: [gluten, crustaceans, molluscs, fish, celery, sulphites, alcohol]
  sopa_de_picadillo:
    target: sopa de picadillo
    english: ham and egg broth
    description: Broth with chopped ham, chicken, egg and fried bread.
    usualIngredients: [gluten, egg, celery, meat, pork]
  consome:
    target: consomé
    english: clear broth
    description: Clear meat broth, sometimes with sherry or egg yolk.
    usualIngredients: [egg, celery, sulphites, meat, pork, alcohol]
  crema_de_verduras:
    target: crema de verduras
    english: vegetable cream soup
    description: Puréed vegetables, often with cream and chicken stock.
    usualIngredients: [milk, celery, meat]
  caldo_gallego:
    target: caldo gallego
    english: Galician broth
    description: Greens, potatoes and beans simmered with pork.
    usualIngredients: [meat, pork]
  cocido_madrileno:
    target: cocido madrileño
    english: Madrid chickpea stew
    description: Noodle broth, then chickpeas, cabbage, meats and sausages.
    usualIngredients: [gluten, egg, celery, meat, pork, offal]
  cocido_montanes:
    target: cocido montañés
    english: Cantabrian stew
    description: White beans and greens with pork and black pudding.
    usualIngredients: [meat, pork, offal]
  fabada:
    target: fabada
    english: Asturian bean stew
    description: Large white beans with chorizo, black pudding and pork belly.
    usualIngredients: [meat, pork, offal]
  fabes_con_almejas:
    target: fabes con almejas
    english: beans with clams
    description: White beans stewed with clams and white wine.
    usualIngredients: [gluten, molluscs, sulphites, alcohol]
  lentejas:
    target: lentejas
    english: lentil stew
    description: Lentils stewed with chorizo and vegetables.
    usualIngredients: [meat, pork]
  potaje_de_vigilia:
    target: potaje de vigilia
    english: Lenten stew
    description: Chickpeas with spinach, salt cod and egg.
    usualIngredients: [gluten, egg, fish, tree_nuts]
  potaje_de_berros:
    target: potaje de berros
    english: watercress stew
    description: A Canarian stew of watercress, potato, corn and pork ribs.
    usualIngredients: [meat, pork]
  puchero:
    target: puchero
    english: meat and chickpea stew
    description: Chickpeas, vegetables and meats boiled in broth.
    usualIngredients: [celery, meat, pork]
  escudella:
    target: escudella
    english: Catalan stew
    description: Broth with pasta, vegetables, sausages and a big meatball.
    usualIngredients: [gluten, egg, celery, meat, pork, offal]
  judiones:
    target: judiones
    english: butter beans
    description: Very large white beans stewed with chorizo and pig’s ear.
    usualIngredients: [meat, pork, offal]
  pochas:
    target: pochas
    english: fresh white beans
    description: Tender beans stewed with vegetables, often with chorizo.
    usualIngredients: [meat, pork]
  alubias_de_tolosa:
    target: alubias de Tolosa
    english: Tolosa beans
    description: Dark beans with cabbage, pork and black pudding.
    usualIngredients: [meat, pork, offal]
  patatas_a_la_riojana:
    target: patatas a la riojana
    english: Rioja potatoes
    description: Potatoes stewed with chorizo and dried pepper.
    usualIngredients: [meat, pork]
  marmitako:
    target: marmitako
    english: Basque tuna stew
    description: Tuna stewed with potato and pepper.
    usualIngredients: [fish, sulphites, alcohol]
  suquet:
    target: suquet
    english: Catalan fish stew
    description: Fish and potato stew thickened with ground almonds and bread.
    usualIngredients: [gluten, crustaceans, molluscs, fish, tree_nuts, sulphites, alcohol]
  zarzuela:
    target: zarzuela
    english: seafood casserole
    description: Mixed fish and shellfish in a tomato, brandy and almond sauce.
    usualIngredients: [gluten, crustaceans, molluscs, fish, tree_nuts, sulphites, alcohol]
  caldereta_de_langosta:
    target: caldereta de langosta
    english: lobster stew
    description: Menorcan spiny lobster stew served over thin bread.
    usualIngredients: [gluten, crustaceans, fish, tree_nuts, sulphites, alcohol]
  porrusalda:
    target: porrusalda
    english: leek and potato soup
    description: Basque leek and potato soup, often with salt cod.
    usualIngredients: [fish]
  gazpacho_manchego:
    target: gazpacho manchego
    english: game stew
    description: A hot stew of rabbit and fowl with pieces of flatbread.
    usualIngredients: [gluten, meat]
  sopas_mallorquinas:
    target: sopas mallorquinas
    english: Mallorcan bread stew
    description: Thin bread soaked in a stew of cabbage and pork.
    usualIngredients: [gluten, meat, pork]
  ropa_vieja:
    target: ropa vieja
    english: chickpea and meat hash
    description: Canarian chickpeas fried with shredded meat and potatoes.
    usualIngredients: [sulphites, meat, pork, alcohol]
Rice and eggs:
  paella_valenciana:
    target: paella valenciana
    english: Valencian paella
    description: Saffron rice with chicken, rabbit, beans and sometimes snails.
    usualIngredients: [molluscs, meat]
  paella_de_marisco:
    target: paella de marisco
    english: seafood paella
    description: Saffron rice with prawns, mussels and squid in fish stock.
    usualIngredients: [crustaceans, molluscs, fish, sulphites]
  paella_mixta:
    target: paella mixta
    english: mixed paella
    description: Saffron rice with both meat and seafood.
    usualIngredients: [crustaceans, molluscs, fish, sulphites, meat, pork]
  paella_de_verduras:
    target: paella de verduras
    english: vegetable paella
    description: Saffron rice with vegetables, sometimes cooked in chicken stock.
    usualIngredients: [celery, meat]
  arroz_negro:
    target: arroz negro
    english: black rice
    description: Rice with cuttlefish and its ink, served with aioli.
    usualIngredients: [crustaceans, molluscs, egg, fish, sulphites, alcohol]
  arroz_a_banda:
    target: arroz a banda
    english: fishermen’s rice
    description: Rice cooked in strong fish stock, served with aioli.
    usualIngredients: [crustaceans, molluscs, egg, fish]
  arroz_del_senyoret:
    target: arroz del senyoret
    english: shelled seafood rice
    description: Seafood rice with everything already peeled.
    usualIngredients: [crustaceans, molluscs, fish]
  arroz_caldoso:
    target: arroz caldoso
    english: soupy rice
    description: Rice served in plenty of broth, usually with seafood.
    usualIngredients: [crustaceans, molluscs, fish]
  arroz_con_bogavante:
    target: arroz con bogavante
    english: lobster rice
    description: Soupy rice with lobster in its shell.
    usualIngredients: [crustaceans, molluscs, fish, sulphites, alcohol]
  arroz_al_horno:
    target: arroz al horno
    english: baked rice
    description: Rice baked with pork ribs, black pudding, chickpeas and potato.
    usualIngredients: [meat, pork, offal]
  arroz_a_la_cubana:
    target: arroz a la cubana
    english: rice with fried egg
    description: White rice with tomato sauce, fried egg and sometimes banana.
    usualIngredients: [egg]
  fideua:
    target: fideuá
    english: noodle paella
    description: Short noodles cooked like paella with seafood, served with aioli.
    usualIngredients: [gluten, crustaceans, molluscs, egg, fish]
  canelones:
    target: canelones
    english: cannelloni
    description: Pasta tubes of roast meat and liver under béchamel and cheese.
    usualIngredients: [gluten, egg, milk, sulphites, meat, pork, offal, alcohol]
  macarrones:
    target: macarrones
    english: macaroni
    description: Pasta in tomato sauce with chorizo or mince, and cheese.
    usualIngredients: [gluten, milk, meat, pork]
  migas:
    target: migas
    english: fried breadcrumbs
    description: Bread crumbs fried with garlic, chorizo and pork belly.
    usualIngredients: [gluten, egg, meat, pork]
  tortilla_de_patatas:
    target: tortilla de patatas
    english: potato omelette
    description: A thick omelette of potato and usually onion, often runny inside.
    usualIngredients: [egg]
  tortilla_francesa:
    target: tortilla francesa
    english: plain omelette
    description: A thin, folded omelette.
    usualIngredients: [egg]
  tortilla_de_bacalao:
    target: tortilla de bacalao
    english: salt cod omelette
    description: A soft omelette with salt cod and onion.
    usualIngredients: [egg, fish]
  tortilla_del_sacromonte:
    target: tortilla del Sacromonte
    english: Sacromonte omelette
    description: A Granada omelette with brains, testicles and ham.
    usualIngredients: [egg, meat, pork, offal]
  huevos_rotos:
    target: huevos rotos
    english: broken eggs
    description: Runny fried eggs over chips, usually with ham.
    usualIngredients: [egg, meat, pork]
  huevos_fritos:
    target: huevos fritos
    english: fried eggs
    description: Eggs fried in olive oil until crisp at the edges.
    usualIngredients: [egg]
  huevos_a_la_flamenca:
    target: huevos a la flamenca
    english: baked eggs
    description: Eggs baked with tomato, peas, ham and chorizo.
    usualIngredients: [egg, meat, pork]
  huevos_rellenos:
    target: huevos rellenos
    english: stuffed eggs
    description: Boiled eggs filled with tuna and mayonnaise.
    usualIngredients: [egg, fish]
  revuelto:
    target: revuelto
    english: scrambled eggs
    description: Soft scrambled eggs, often with mushrooms, prawns or ham.
    usualIngredients: [crustaceans, egg, meat, pork]
Meat:
  cochinillo:
    target: cochinillo
    english: suckling pig
    description: Very young pig roasted until the skin is crisp.
    usualIngredients: [meat, pork]
  lechazo:
    target: lechazo
    english: milk-fed lamb
    description: A quarter of young lamb roasted in a clay dish, often basted with lard.
    usualIngredients: [meat, pork]
  cordero_asado:
    target: cordero asado
    english: roast lamb
    description: Lamb slowly roasted with garlic and white wine.
    usualIngredients: [sulphites, meat, alcohol]
  chuletillas:
    target: chuletillas
    english: baby lamb chops
    description: Tiny lamb chops, grilled.
    usualIngredients: [meat]
  ternasco:
    target: ternasco
    english: Aragon lamb
    description: Young lamb, usually roasted with potatoes.
    usualIngredients: [sulphites, meat, alcohol]
  cabrito:
    target: cabrito
    english: young goat
    description: Young goat, roasted or fried.
    usualIngredients: [sulphites, meat, alcohol]
  paletilla:
    target: paletilla
    english: roast shoulder of lamb
    description: A whole roast shoulder, usually of lamb.
    usualIngredients: [sulphites, meat, alcohol]
  chuleton:
    target: chuletón
    english: rib steak
    description: A huge beef steak on the bone, served rare and sold by weight.
    usualIngredients: [meat]
  entrecot:
    target: entrecot
    english: sirloin steak
    description: A boneless beef steak.
    usualIngredients: [meat]
  solomillo:
    target: solomillo
    english: fillet of beef or pork
    description: Tenderloin of beef or pork.
    usualIngredients: [meat, pork]
  solomillo_al_whisky:
    target: solomillo al whisky
    english: pork in whisky sauce
    description: Pork fillet in a garlic, lemon and spirit sauce.
    usualIngredients: [gluten, milk, sulphites, meat, pork, alcohol]
  filete:
    target: filete
    english: thin steak
    description: A thin slice of meat, fried or griddled.
    usualIngredients: [meat]
  escalope:
    target: escalope
    english: breaded cutlet
    description: A thin slice of veal or pork, breaded and fried.
    usualIngredients: [gluten, egg, meat, pork]
  cachopo:
    target: cachopo
    english: Asturian stuffed steak
    description: Two large breaded beef slices filled with ham and cheese.
    usualIngredients: [gluten, egg, milk, meat, pork]
  flamenquin:
    target: flamenquín
    english: fried pork roll
    description: Pork loin rolled round ham, breaded and fried.
    usualIngredients: [gluten, egg, meat, pork]
  san_jacobo:
    target: san jacobo
    english: fried ham and cheese
    description: Cooked ham and cheese, breaded and fried.
    usualIngredients: [gluten, egg, milk, meat, pork]
  secreto_iberico:
    target: secreto ibérico
    english: Iberian pork secreto
    description: A thin, marbled cut from behind the shoulder, grilled.
    usualIngredients: [meat, pork]
  presa_iberica:
    target: presa ibérica
    english: Iberian pork shoulder steak
    description: A thick, juicy cut, often served pink.
    usualIngredients: [meat, pork]
  pluma_iberica:
    target: pluma ibérica
    english: Iberian pork loin end
    description: A tender, fatty cut, grilled.
    usualIngredients: [meat, pork]
  lagarto_iberico:
    target: lagarto ibérico
    english: Iberian pork strip
    description: A narrow cut of pork from beside the loin, grilled.
    usualIngredients: [meat, pork]
  lomo:
    target: lomo
    english: pork loin
    description: Slices of pork loin, often marinated in paprika.
    usualIngredients: [meat, pork]
  costillas:
    target: costillas
    english: ribs
    description: Pork ribs, roasted or grilled.
    usualIngredients: [meat, pork]
  codillo:
    target: codillo
    english: pork knuckle
    description: A whole knuckle, boiled or roasted.
    usualIngredients: [meat, pork]
  panceta:
    target: panceta
    english: pork belly
    description: Slices of fresh belly, grilled.
    usualIngredients: [meat, pork]
  carrillada:
    target: carrillada
    english: braised cheeks
    description: Pork or beef cheeks stewed in wine.
    usualIngredients: [gluten, celery, sulphites, meat, pork, alcohol]
  rabo_de_toro:
    target: rabo de toro
    english: oxtail stew
    description: Oxtail braised in red wine.
    usualIngredients: [gluten, celery, sulphites, meat, alcohol]
  albondigas:
    target: albóndigas
    english: meatballs
    description: Pork and beef meatballs in tomato or almond sauce.
    usualIngredients: [gluten, egg, milk, tree_nuts, sulphites, meat, pork, alcohol]
  estofado:
    target: estofado
    english: stew
    description: Beef stewed with vegetables and wine.
    usualIngredients: [gluten, celery, sulphites, meat, alcohol]
  fricando:
    target: fricandó
    english: Catalan braised beef
    description: Thin beef slices with mushrooms in a sauce of wine and ground nuts.
    usualIngredients: [gluten, tree_nuts, sulphites, meat, alcohol]
  carcamusas:
    target: carcamusas
    english: Toledo pork stew
    description: Pork stewed with tomato and peas.
    usualIngredients: [sulphites, meat, pork, alcohol]
  churrasco:
    target: churrasco
    english: grilled ribs
    description: Beef or pork grilled over charcoal.
    usualIngredients: [meat, pork]
  parrillada_de_carne:
    target: parrillada de carne
    english: mixed grill
    description: Assorted grilled meats and sausages.
    usualIngredients: [meat, pork, offal]
  pollo_asado:
    target: pollo asado
    english: roast chicken
    description: Chicken roasted with herbs and lemon.
    usualIngredients: [meat]
  pollo_al_ajillo:
    target: pollo al ajillo
    english: garlic chicken
    description: Chicken pieces fried with garlic and white wine.
    usualIngredients: [gluten, sulphites, meat, alcohol]
  pollo_al_chilindron:
    target: pollo al chilindrón
    english: chicken with peppers
    description: Chicken stewed with peppers, tomato and ham.
    usualIngredients: [sulphites, meat, pork, alcohol]
  gallina_en_pepitoria:
    target: gallina en pepitoria
    english: hen in almond sauce
    description: Hen stewed with almonds, saffron and egg yolk.
    usualIngredients: [gluten, egg, tree_nuts, sulphites, meat, pork, alcohol]
  pechuga:
    target: pechuga
    english: chicken breast
    description: Chicken breast, usually griddled.
    usualIngredients: [meat]
  alitas:
    target: alitas
    english: chicken wings
    description: Fried or roasted chicken wings.
    usualIngredients: [gluten, meat]
  conejo:
    target: conejo
    english: rabbit
    description: Rabbit on the bone, grilled or fried with garlic.
    usualIngredients: [meat]
  conejo_en_salmorejo:
    target: conejo en salmorejo
    english: Canarian marinated rabbit
    description: Rabbit cooked in a marinade of garlic, paprika and wine.
    usualIngredients: [sulphites, meat, alcohol]
  perdiz:
    target: perdiz
    english: partridge
    description: Partridge stewed with wine or pickled.
    usualIngredients: [sulphites, meat, alcohol]
  codorniz:
    target: codorniz
    english: quail
    description: A small whole bird, grilled or stewed.
    usualIngredients: [meat]
  magret_de_pato:
    target: magret de pato
    english: duck breast
    description: Seared duck breast, served pink.
    usualIngredients: [meat]
  jabali:
    target: jabalí
    english: wild boar
    description: Boar stewed in red wine.
    usualIngredients: [gluten, celery, sulphites, meat, pork, alcohol]
  venado:
    target: venado
    english: venison
    description: Deer meat, usually stewed in wine.
    usualIngredients: [gluten, celery, sulphites, meat, alcohol]
  buey:
    target: buey
    english: ox beef
    description: Mature, strongly flavoured beef.
    usualIngredients: [meat]
  ternera:
    target: ternera
    english: beef
    description: Young beef or veal.
    usualIngredients: [meat]
  lacon_con_grelos:
    target: lacón con grelos
    english: pork with turnip tops
    description: Boiled salted pork shoulder with greens, potato and chorizo.
    usualIngredients: [meat, pork]
  callos:
    target: callos
    english: tripe
    description: Tripe stewed with chorizo, black pudding and paprika.
    usualIngredients: [gluten, sulphites, meat, pork, offal, alcohol]
  oreja:
    target: oreja
    english: pig’s ear
    description: Chopped ear, griddled until crisp.
    usualIngredients: [meat, pork, offal]
  morro:
    target: morro
    english: pig’s snout
    description: Pieces of snout, fried or stewed.
    usualIngredients: [meat, pork, offal]
  manitas:
    target: manitas
    english: trotters
    description: Pig’s feet stewed in sauce.
    usualIngredients: [gluten, tree_nuts, sulphites, meat, pork, offal, alcohol]
  mollejas:
    target: mollejas
    english: sweetbreads
    description: Lamb sweetbreads fried with garlic.
    usualIngredients: [gluten, meat, offal]
  rinones_al_jerez:
    target: riñones al jerez
    english: kidneys in sherry
    description: Sliced kidneys in sherry sauce.
    usualIngredients: [gluten, sulphites, meat, pork, offal, alcohol]
  higado_encebollado:
    target: hígado encebollado
    english: liver and onions
    description: Liver fried with onion and wine.
    usualIngredients: [sulphites, meat, pork, offal, alcohol]
  lengua:
    target: lengua
    english: tongue
    description: Beef tongue stewed in sauce.
    usualIngredients: [gluten, sulphites, meat, offal, alcohol]
  sesos:
    target: sesos
    english: brains
    description: Lamb’s brains, battered and fried.
    usualIngredients: [gluten, egg, meat, offal]
  criadillas:
    target: criadillas
    english: testicles
    description: Sliced testicles, breaded and fried.
    usualIngredients: [gluten, egg, meat, offal]
  zarajos:
    target: zarajos
    english: lamb intestines
    description: Intestines wound round a stick and fried.
    usualIngredients: [meat, offal]
  frito_mallorquin:
    target: frito mallorquín
    english: Mallorcan fry-up
    description: Liver and other offal fried with potato, pepper and fennel.
    usualIngredients: [meat, pork, offal]
  hamburguesa:
    target: hamburguesa
    english: burger
    description: A patty of beef, or beef and pork, in a bun.
    usualIngredients: [gluten, egg, milk, mustard, sesame, sulphites, meat, pork]
Fish and seafood:
  merluza:
    target: merluza
    english: hake
    description: A mild white fish, often battered or griddled.
    usualIngredients: [gluten, egg, fish]
  merluza_en_salsa_verde:
    target: merluza en salsa verde
    english: hake in green sauce
    description: Hake with clams in a parsley and wine sauce.
    usualIngredients: [gluten, molluscs, egg, fish, sulphites, alcohol]
  bacalao:
    target: bacalao
    english: cod
    description: Usually salt cod, soaked before cooking.
    usualIngredients: [fish]
  bacalao_al_pilpil:
    target: bacalao al pilpil
    english: cod in garlic emulsion
    description: Salt cod in a thick sauce of its juices, oil and garlic.
    usualIngredients: [fish]
  bacalao_a_la_vizcaina:
    target: bacalao a la vizcaína
    english: Biscay cod
    description: Salt cod in a sauce of dried red peppers and onion, traditionally with ham.
    usualIngredients: [gluten, fish, meat, pork]
  ajoarriero:
    target: ajoarriero
    english: muleteer’s cod
    description: Flaked salt cod with tomato, pepper and garlic.
    usualIngredients: [egg, fish]
  esqueixada:
    target: esqueixada
    english: salt cod salad
    description: Shredded raw salt cod with tomato, onion and olives.
    usualIngredients: [fish, sulphites]
  kokotxas:
    target: kokotxas
    english: fish throats
    description: Gelatinous hake or cod throats in garlic sauce.
    usualIngredients: [gluten, fish, sulphites, alcohol]
  dorada:
    target: dorada
    english: gilthead bream
    description: A white fish, usually served whole.
    usualIngredients: [fish]
  lubina:
    target: lubina
    english: sea bass
    description: A white fish, grilled or baked in salt.
    usualIngredients: [fish]
  besugo:
    target: besugo
    english: red bream
    description: A prized fish, baked whole with garlic.
    usualIngredients: [fish]
  rodaballo:
    target: rodaballo
    english: turbot
    description: A large flatfish, often grilled whole.
    usualIngredients: [fish]
  lenguado:
    target: lenguado
    english: sole
    description: A delicate flatfish, griddled.
    usualIngredients: [fish]
  rape:
    target: rape
    english: monkfish
    description: A firm white fish.
    usualIngredients: [fish]
  mero:
    target: mero
    english: grouper
    description: A meaty white fish.
    usualIngredients: [fish]
  corvina:
    target: corvina
    english: meagre
    description: A firm white fish like a large bass.
    usualIngredients: [fish]
  emperador:
    target: emperador
    english: swordfish
    description: A griddled steak, also called pez espada.
    usualIngredients: [fish]
  atun:
    target: atún
    english: tuna
    description: Tuna steak, often seared rare.
    usualIngredients: [fish]
  bonito:
    target: bonito
    english: white tuna
    description: Pale albacore tuna, often cooked with tomato.
    usualIngredients: [fish]
  ventresca:
    target: ventresca
    english: tuna belly
    description: The richest cut of tuna.
    usualIngredients: [fish]
  mojama:
    target: mojama
    english: cured tuna
    description: Thin slices of salt-dried tuna, usually with almonds.
    usualIngredients: [fish, tree_nuts]
  salmon:
    target: salmón
    english: salmon
    description: A salmon steak or fillet.
    usualIngredients: [fish]
  trucha_a_la_navarra:
    target: trucha a la navarra
    english: trout with ham
    description: Trout fried with a slice of cured ham.
    usualIngredients: [gluten, fish, meat, pork]
  sardinas:
    target: sardinas
    english: sardines
    description: Whole sardines, grilled.
    usualIngredients: [fish]
  espeto:
    target: espeto
    english: sardine skewer
    description: Sardines roasted on a cane beside a wood fire.
    usualIngredients: [fish]
  caballa:
    target: caballa
    english: mackerel
    description: An oily fish, grilled or pickled.
    usualIngredients: [fish]
  salmonetes:
    target: salmonetes
    english: red mullet
    description: Small red fish, floured and fried.
    usualIngredients: [gluten, fish]
  boquerones_fritos:
    target: boquerones fritos
    english: fried anchovies
    description: Fresh anchovies, floured and fried.
    usualIngredients: [gluten, fish]
  boquerones_en_vinagre:
    target: boquerones en vinagre
    english: pickled anchovies
    description: Raw white anchovy fillets cured in vinegar and garlic.
    usualIngredients: [fish, sulphites]
  anchoas:
    target: anchoas
    english: salted anchovies
    description: Salt-cured fillets in oil.
    usualIngredients: [fish]
  cazon_en_adobo:
    target: cazón en adobo
    english: marinated dogfish
    description: Cubes of fish marinated in vinegar and cumin, then fried.
    usualIngredients: [gluten, fish, sulphites]
  pescaito_frito:
    target: pescaíto frito
    english: fried fish
    description: A mix of small fish and squid, floured and fried.
    usualIngredients: [gluten, crustaceans, molluscs, fish]
  huevas:
    target: huevas
    english: roe
    description: Fish roe, fried or boiled and dressed.
    usualIngredients: [gluten, fish]
  angulas:
    target: angulas
    english: elvers
    description: Very expensive baby eels in garlic oil.
    usualIngredients: [fish]
  gulas:
    target: gulas
    english: imitation elvers
    description: Strands of fish paste fried with garlic.
    usualIngredients: [gluten, crustaceans, molluscs, egg, fish, soy, milk]
  vieja:
    target: vieja
    english: parrotfish
    description: A delicate Canarian white fish.
    usualIngredients: [fish]
  cherne:
    target: cherne
    english: wreckfish
    description: A firm Canarian white fish, fresh or salted.
    usualIngredients: [fish]
  gambas_al_ajillo:
    target: gambas al ajillo
    english: garlic prawns
    description: Peeled prawns sizzling in oil with garlic and chilli.
    usualIngredients: [crustaceans, sulphites]
  gambas_a_la_plancha:
    target: gambas a la plancha
    english: griddled prawns
    description: Whole prawns cooked with coarse salt.
    usualIngredients: [crustaceans, sulphites]
  langostinos:
    target: langostinos
    english: king prawns
    description: Large prawns in their shells, boiled or griddled.
    usualIngredients: [crustaceans, sulphites]
  carabineros:
    target: carabineros
    english: scarlet prawns
    description: Very large, deep red prawns.
    usualIngredients: [crustaceans, sulphites]
  cigalas:
    target: cigalas
    english: langoustines
    description: Small clawed lobsters, boiled or griddled.
    usualIngredients: [crustaceans, sulphites]
  quisquillas:
    target: quisquillas
    english: small shrimps
    description: Little boiled shrimps in their shells.
    usualIngredients: [crustaceans, sulphites]
  bogavante:
    target: bogavante
    english: lobster
    description: Clawed lobster, usually sold by weight.
    usualIngredients: [crustaceans]
  langosta:
    target: langosta
    english: spiny lobster
    description: Clawless lobster, usually sold by weight.
    usualIngredients: [crustaceans]
  centollo:
    target: centollo
    english: spider crab
    description: A large crab, boiled whole.
    usualIngredients: [crustaceans]
  necora:
    target: nécora
    english: velvet crab
    description: A small, sweet crab, boiled whole.
    usualIngredients: [crustaceans]
  buey_de_mar:
    target: buey de mar
    english: brown crab
    description: A large crab with meaty claws.
    usualIngredients: [crustaceans]
  txangurro:
    target: txangurro
    english: baked spider crab
    description: Crab meat baked with tomato, brandy and breadcrumbs.
    usualIngredients: [gluten, crustaceans, fish, milk, sulphites, alcohol]
  percebes:
    target: percebes
    english: goose barnacles
    description: Boiled barnacles, twisted open by hand.
    usualIngredients: [crustaceans]
  mejillones:
    target: mejillones
    english: mussels
    description: Mussels, steamed or in a pickling sauce.
    usualIngredients: [molluscs, sulphites, alcohol]
  almejas_a_la_marinera:
    target: almejas a la marinera
    english: clams in wine sauce
    description: Clams with garlic, onion and white wine.
    usualIngredients: [gluten, molluscs, fish, sulphites, alcohol]
  berberechos:
    target: berberechos
    english: cockles
    description: Cockles, steamed or from a tin.
    usualIngredients: [molluscs]
  coquinas:
    target: coquinas
    english: wedge clams
    description: Tiny clams cooked with garlic and wine.
    usualIngredients: [molluscs, sulphites, alcohol]
  navajas:
    target: navajas
    english: razor clams
    description: Long clams griddled with garlic and parsley.
    usualIngredients: [molluscs]
  vieiras:
    target: vieiras
    english: scallops
    description: Scallops baked in the shell with onion, ham and breadcrumbs.
    usualIngredients: [gluten, molluscs, sulphites, meat, pork, alcohol]
  zamburinas:
    target: zamburiñas
    english: small scallops
    description: Little scallops griddled in the shell.
    usualIngredients: [molluscs]
  ostras:
    target: ostras
    english: oysters
    description: Raw oysters in the shell.
    usualIngredients: [molluscs]
  lapas:
    target: lapas
    english: limpets
    description: Limpets griddled with green mojo sauce.
    usualIngredients: [molluscs, sulphites]
  pulpo_a_la_gallega:
    target: pulpo a la gallega
    english: Galician octopus
    description: Boiled octopus slices with paprika, oil and often potato.
    usualIngredients: [molluscs]
  calamares_a_la_romana:
    target: calamares a la romana
    english: battered squid
    description: Squid rings fried in batter.
    usualIngredients: [gluten, molluscs, egg]
  rabas:
    target: rabas
    english: squid strips
    description: Strips of squid, floured and fried.
    usualIngredients: [gluten, molluscs, egg]
  chipirones_en_su_tinta:
    target: chipirones en su tinta
    english: squid in ink
    description: Small squid in black sauce, served with rice.
    usualIngredients: [gluten, molluscs, fish, sulphites, alcohol]
  chopitos:
    target: chopitos
    english: baby squid
    description: Tiny whole squid, floured and fried.
    usualIngredients: [gluten, molluscs]
  sepia:
    target: sepia
    english: cuttlefish
    description: Griddled cuttlefish, often with aioli.
    usualIngredients: [molluscs, egg]
  chocos:
    target: chocos
    english: fried cuttlefish
    description: Strips of cuttlefish, floured and fried.
    usualIngredients: [gluten, molluscs]
  ortiguillas:
    target: ortiguillas
    english: sea anemones
    description: 'A soft Andalusian seafood: sea anemones, floured and fried.'
    usualIngredients: [gluten]
  erizos:
    target: erizos
    english: sea urchins
    description: The roe of a spiny shellfish, raw or baked in the shell.
  mariscada:
    target: mariscada
    english: seafood platter
    description: A large selection of shellfish to share.
    usualIngredients: [crustaceans, molluscs, sulphites]
Vegetables and salads:
  ensalada_mixta:
    target: ensalada mixta
    english: mixed salad
    description: Lettuce, tomato and onion, usually with tuna and egg.
    usualIngredients: [egg, fish, sulphites]
  ensalada_verde:
    target: ensalada verde
    english: green salad
    description: Lettuce and onion to dress yourself.
  ensalada_campera:
    target: ensalada campera
    english: country salad
    description: Cold potato, pepper, tomato, tuna and egg.
    usualIngredients: [egg, fish, sulphites]
  ensalada_malaguena:
    target: ensalada malagueña
    english: Málaga salad
    description: Potato, orange, olives and salt cod.
    usualIngredients: [egg, fish, sulphites]
  tomate_alinado:
    target: tomate aliñado
    english: dressed tomato
    description: Sliced tomato with oil, salt and garlic.
    usualIngredients: [sulphites]
  pipirrana:
    target: pipirrana
    english: chopped salad
    description: Diced tomato, pepper and onion, often with egg and tuna.
    usualIngredients: [egg, fish, sulphites]
  cogollos:
    target: cogollos
    english: lettuce hearts
    description: Quartered lettuce hearts, often with anchovies.
    usualIngredients: [fish, sulphites]
  xato:
    target: xató
    english: Catalan endive salad
    description: Curly endive, salt cod and anchovies with a nut sauce.
    usualIngredients: [gluten, fish, tree_nuts, sulphites]
  escalivada:
    target: escalivada
    english: roast vegetables
    description: Cold strips of roast aubergine, pepper and onion, often with anchovy.
    usualIngredients: [fish]
  pisto:
    target: pisto
    english: Spanish ratatouille
    description: Stewed courgette, pepper and tomato, often with a fried egg.
    usualIngredients: [egg]
  tumbet:
    target: tumbet
    english: Mallorcan vegetable bake
    description: Layers of fried potato, aubergine and pepper in tomato sauce.
  menestra:
    target: menestra
    english: vegetable medley
    description: Stewed mixed vegetables, usually with ham.
    usualIngredients: [gluten, egg, meat, pork]
  parrillada_de_verduras:
    target: parrillada de verduras
    english: grilled vegetables
    description: Assorted vegetables from the griddle.
  espinacas_con_garbanzos:
    target: espinacas con garbanzos
    english: spinach with chickpeas
    description: A cumin-spiced stew thickened with fried bread.
    usualIngredients: [gluten, sulphites]
  espinacas_a_la_catalana:
    target: espinacas a la catalana
    english: Catalan spinach
    description: Spinach fried with raisins and pine nuts.
    usualIngredients: [tree_nuts, sulphites]
  habas_con_jamon:
    target: habas con jamón
    english: broad beans with ham
    description: Baby broad beans fried with cured ham.
    usualIngredients: [meat, pork]
  judias_verdes:
    target: judías verdes
    english: green beans
    description: Flat beans, often fried with ham.
    usualIngredients: [meat, pork]
  alcachofas:
    target: alcachofas
    english: artichokes
    description: Artichokes, griddled or cooked with ham.
    usualIngredients: [meat, pork]
  esparragos_blancos:
    target: espárragos blancos
    english: white asparagus
    description: Thick, soft spears served cold with mayonnaise.
    usualIngredients: [egg]
  trigueros:
    target: trigueros
    english: green asparagus
    description: Thin green spears, griddled.
  calcots:
    target: calçots
    english: charred spring onions
    description: Long onions charred over a fire and dipped in romesco.
    usualIngredients: [gluten, tree_nuts, sulphites]
  champinones_al_ajillo:
    target: champiñones al ajillo
    english: garlic mushrooms
    description: Mushrooms fried with garlic and wine, sometimes with ham.
    usualIngredients: [sulphites, meat, pork, alcohol]
  setas:
    target: setas
    english: wild mushrooms
    description: Wild or oyster mushrooms, griddled with garlic.
  niscalos:
    target: níscalos
    english: saffron milk caps
    description: Orange autumn mushrooms, griddled or stewed.
  pimientos_del_piquillo:
    target: pimientos del piquillo
    english: piquillo peppers
    description: Small, sweet roast red peppers.
  borraja:
    target: borraja
    english: borage
    description: Boiled borage stalks with potato and oil.
  cardo:
    target: cardo
    english: cardoon
    description: Thistle stalks, usually in almond sauce.
    usualIngredients: [gluten, milk, tree_nuts, meat, pork]
  acelgas:
    target: acelgas
    english: chard
    description: Boiled chard with potato and fried garlic.
  grelos:
    target: grelos
    english: turnip tops
    description: Slightly bitter greens, often boiled with pork.
    usualIngredients: [meat, pork]
  patatas_fritas:
    target: patatas fritas
    english: chips
    description: Chips, or crisps when served from a bag.
  patatas_a_lo_pobre:
    target: patatas a lo pobre
    english: poor man’s potatoes
    description: Sliced potato slowly fried with onion and green pepper.
  patatas_panaderas:
    target: patatas panaderas
    english: baked sliced potatoes
    description: Potato and onion slices baked with white wine.
    usualIngredients: [sulphites, alcohol]
  patatas_revolconas:
    target: patatas revolconas
    english: paprika mash
    description: Mashed potato with paprika and fried pork belly.
    usualIngredients: [meat, pork]
  gofio_escaldado:
    target: gofio escaldado
    english: gofio mash
    description: Canarian toasted grain flour stirred into fish or meat broth.
    usualIngredients: [gluten, fish, meat, pork]
Cured meats and cheese:
  jamon_serrano:
    target: jamón serrano
    english: serrano ham
    description: Dry-cured ham from white pigs.
    usualIngredients: [meat, pork]
  jamon_iberico:
    target: jamón ibérico
    english: Iberian ham
    description: Dry-cured ham from Iberian pigs.
    usualIngredients: [meat, pork]
  jamon_de_bellota:
    target: jamón de bellota
    english: acorn-fed ham
    description: The finest Iberian ham, from pigs fattened on acorns.
    usualIngredients: [meat, pork]
  jamon_cocido:
    target: jamón cocido
    english: cooked ham
    description: Mild pink ham, also called jamón de York.
    usualIngredients: [soy, milk, meat, pork]
  lomo_embuchado:
    target: lomo embuchado
    english: cured loin
    description: Lean, air-dried pork loin.
    usualIngredients: [milk, meat, pork]
  chorizo:
    target: chorizo
    english: paprika sausage
    description: Pork sausage with paprika and garlic.
    usualIngredients: [soy, milk, meat, pork]
  salchichon:
    target: salchichón
    english: salami
    description: Cured pork sausage with black pepper.
    usualIngredients: [soy, milk, meat, pork]
  fuet:
    target: fuet
    english: thin Catalan salami
    description: A thin, dry pork sausage with a white skin.
    usualIngredients: [soy, milk, meat, pork]
  butifarra:
    target: butifarra
    english: Catalan sausage
    description: A thick pork sausage, grilled.
    usualIngredients: [sulphites, meat, pork]
  longaniza:
    target: longaniza
    english: long sausage
    description: A pork sausage, fresh or cured.
    usualIngredients: [sulphites, meat, pork]
  chistorra:
    target: chistorra
    english: thin paprika sausage
    description: A thin, soft sausage, fried.
    usualIngredients: [meat, pork]
  morcilla:
    target: morcilla
    english: black pudding
    description: Blood sausage with rice or onion, sometimes with pine nuts.
    usualIngredients: [gluten, tree_nuts, meat, pork, offal]
  sobrasada:
    target: sobrasada
    english: spreading sausage
    description: Soft, raw cured pork with paprika.
    usualIngredients: [meat, pork]
  cecina:
    target: cecina
    english: cured beef
    description: Thin slices of smoked, dried beef.
    usualIngredients: [meat]
  farinato:
    target: farinato
    english: bread sausage
    description: A Salamanca sausage of bread, lard and aniseed.
    usualIngredients: [gluten, meat, pork, alcohol]
  lacon:
    target: lacón
    english: pork shoulder
    description: Boiled salted shoulder, sliced with paprika.
    usualIngredients: [meat, pork]
  tabla_de_ibericos:
    target: tabla de ibéricos
    english: cured meat board
    description: A selection of Iberian ham and sausages.
    usualIngredients: [soy, milk, meat, pork]
  tabla_de_quesos:
    target: tabla de quesos
    english: cheese board
    description: Several cheeses, often with walnuts and quince paste.
    usualIngredients: [egg, milk, tree_nuts]
  queso_manchego:
    target: queso manchego
    english: Manchego
    description: Firm sheep’s cheese from La Mancha.
    usualIngredients: [egg, milk]
  queso_de_cabrales:
    target: queso de Cabrales
    english: Cabrales
    description: A very strong blue cheese made with raw milk.
    usualIngredients: [milk]
  queso_idiazabal:
    target: queso Idiazabal
    english: Idiazabal
    description: Raw sheep’s milk cheese, often smoked.
    usualIngredients: [egg, milk]
  queso_de_tetilla:
    target: queso de tetilla
    english: tetilla cheese
    description: A mild, creamy Galician cow’s cheese.
    usualIngredients: [milk]
  queso_de_mahon:
    target: queso de Mahón
    english: Mahón cheese
    description: A salty cow’s cheese from Menorca.
    usualIngredients: [milk]
  queso_majorero:
    target: queso majorero
    english: Majorero
    description: Goat’s cheese from Fuerteventura.
    usualIngredients: [milk]
  torta_del_casar:
    target: torta del Casar
    english: runny sheep’s cheese
    description: A raw-milk cheese, scooped from its rind.
    usualIngredients: [milk]
  queso_de_cabra:
    target: queso de cabra
    english: goat’s cheese
    description: Goat’s cheese, often served warm on salad.
    usualIngredients: [milk]
  queso_fresco:
    target: queso fresco
    english: fresh cheese
    description: Soft, mild white cheese.
    usualIngredients: [milk]
  queso_curado:
    target: queso curado
    english: mature cheese
    description: Hard, aged cheese.
    usualIngredients: [egg, milk]
Desserts and pastries:
  flan:
    target: flan
    english: crème caramel
    description: Set egg custard with caramel.
    usualIngredients: [egg, milk]
  natillas:
    target: natillas
    english: custard
    description: Cold, runny custard with cinnamon and a biscuit.
    usualIngredients: [gluten, egg, milk]
  crema_catalana:
    target: crema catalana
    english: Catalan custard
    description: Lemon and cinnamon custard under burnt sugar.
    usualIngredients: [egg, milk]
  arroz_con_leche:
    target: arroz con leche
    english: rice pudding
    description: Cold rice pudding with cinnamon.
    usualIngredients: [milk]
  tocino_de_cielo:
    target: tocino de cielo
    english: egg-yolk custard
    description: A very sweet, dense custard of yolks and syrup.
    usualIngredients: [egg]
  leche_frita:
    target: leche frita
    english: fried custard
    description: Squares of thick custard, battered and fried.
    usualIngredients: [gluten, egg, milk]
  torrijas:
    target: torrijas
    english: Spanish French toast
    description: Bread soaked in milk or wine, fried and sweetened.
    usualIngredients: [gluten, egg, milk, sulphites, alcohol]
  cuajada:
    target: cuajada
    english: milk curd
    description: Set sheep’s milk, served with honey and walnuts.
    usualIngredients: [milk, tree_nuts]
  mel_i_mato:
    target: mel i mató
    english: curd cheese with honey
    description: Catalan fresh cheese with honey and nuts.
    usualIngredients: [milk, tree_nuts]
  tarta_de_queso:
    target: tarta de queso
    english: cheesecake
    description: Baked cheesecake, often creamy in the middle.
    usualIngredients: [gluten, egg, milk]
  tarta_de_santiago:
    target: tarta de Santiago
    english: almond cake
    description: A moist Galician almond cake.
    usualIngredients: [gluten, egg, tree_nuts]
  tarta_de_manzana:
    target: tarta de manzana
    english: apple tart
    description: Pastry with custard and sliced apple.
    usualIngredients: [gluten, egg, milk]
  tarta_de_la_abuela:
    target: tarta de la abuela
    english: biscuit cake
    description: Layers of biscuit, custard and chocolate.
    usualIngredients: [gluten, egg, soy, milk]
  tarta_al_whisky:
    target: tarta al whisky
    english: whisky ice-cream cake
    description: Frozen cake with caramel, nuts and whisky.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts, alcohol]
  brazo_de_gitano:
    target: brazo de gitano
    english: Swiss roll
    description: Rolled sponge filled with cream.
    usualIngredients: [gluten, egg, milk]
  ponche_segoviano:
    target: ponche segoviano
    english: Segovia marzipan cake
    description: Sponge and custard wrapped in marzipan.
    usualIngredients: [gluten, egg, milk, tree_nuts, alcohol]
  pantxineta:
    target: pantxineta
    english: Basque custard pastry
    description: Puff pastry filled with custard and topped with almonds.
    usualIngredients: [gluten, egg, milk, tree_nuts]
  goxua:
    target: goxua
    english: Basque trifle
    description: Layers of cream, soaked sponge and custard with caramel.
    usualIngredients: [gluten, egg, milk, alcohol]
  quesada:
    target: quesada
    english: Cantabrian cheesecake
    description: A dense baked pudding of fresh cheese.
    usualIngredients: [gluten, egg, milk]
  bienmesabe:
    target: bienmesabe
    english: almond cream
    description: A Canarian almond and yolk cream, though in Andalusia the word can mean fried fish.
    usualIngredients: [gluten, egg, fish, tree_nuts, sulphites]
  filloas:
    target: filloas
    english: Galician pancakes
    description: Thin pancakes with cream or honey, often cooked with pork fat.
    usualIngredients: [gluten, egg, milk, meat, pork]
  churros:
    target: churros
    english: churros
    description: Ridged sticks of fried dough.
    usualIngredients: [gluten]
  porras:
    target: porras
    english: thick churros
    description: Fat, airy lengths of fried dough.
    usualIngredients: [gluten]
  bunuelos:
    target: buñuelos
    english: sweet fritters
    description: Puffs of fried dough, sometimes filled with cream.
    usualIngredients: [gluten, egg, milk]
  ensaimada:
    target: ensaimada
    english: Mallorcan coil pastry
    description: A light, coiled pastry made with lard.
    usualIngredients: [gluten, egg, meat, pork]
  napolitana:
    target: napolitana
    english: filled pastry
    description: A flaky pastry with chocolate or custard.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts]
  palmera:
    target: palmera
    english: palmier
    description: A large heart-shaped puff pastry.
    usualIngredients: [gluten, egg, soy, milk]
  magdalena:
    target: magdalena
    english: fairy cake
    description: A small, plain sponge cake.
    usualIngredients: [gluten, egg, milk]
  bizcocho:
    target: bizcocho
    english: sponge cake
    description: A plain cake, often made with yoghurt.
    usualIngredients: [gluten, egg, milk]
  sobao:
    target: sobao
    english: butter sponge
    description: A rich Cantabrian sponge square.
    usualIngredients: [gluten, egg, milk, alcohol]
  rosquillas:
    target: rosquillas
    english: ring cakes
    description: Small rings of dough flavoured with aniseed.
    usualIngredients: [gluten, egg, milk, alcohol]
  pestinos:
    target: pestiños
    english: honey fritters
    description: Fried dough with sesame, wine and honey.
    usualIngredients: [gluten, sesame, sulphites, alcohol]
  pionono:
    target: pionono
    english: Granada custard roll
    description: A tiny soaked sponge roll with toasted custard.
    usualIngredients: [gluten, egg, milk]
  turron:
    target: turrón
    english: nougat
    description: A hard or soft bar of almonds, honey and egg white.
    usualIngredients: [gluten, egg, tree_nuts]
  mazapan:
    target: mazapán
    english: marzipan
    description: Baked shapes of almond and sugar.
    usualIngredients: [egg, tree_nuts]
  polvoron:
    target: polvorón
    english: crumbly shortbread
    description: A Christmas sweet of flour, lard and almonds.
    usualIngredients: [gluten, tree_nuts, sesame, meat, pork]
  yemas:
    target: yemas
    english: yolk sweets
    description: Soft balls of egg yolk and sugar.
    usualIngredients: [egg]
  roscon_de_reyes:
    target: roscón de Reyes
    english: Epiphany cake
    description: A sweet bread ring with a small figure hidden inside.
    usualIngredients: [gluten, egg, milk, tree_nuts, alcohol]
  helado:
    target: helado
    english: ice cream
    description: Ice cream in a cone or a dish.
    usualIngredients: [gluten, egg, soy, milk, tree_nuts]
  sorbete_de_limon:
    target: sorbete de limón
    english: lemon sorbet
    description: Lemon ice, often blended with cava.
    usualIngredients: [egg, milk, sulphites, alcohol]
  macedonia:
    target: macedonia
    english: fruit salad
    description: Chopped fruit in juice.
  membrillo:
    target: membrillo
    english: quince paste
    description: Firm, sweet quince jelly, often served with cheese.
  fruta_del_tiempo:
    target: fruta del tiempo
    english: seasonal fruit
    description: A piece of fresh fruit.
Drinks:
  cafe_solo:
    target: café solo
    english: espresso
    description: A small, strong black coffee.
  cortado:
    target: cortado
    english: espresso with milk
    description: An espresso with a dash of hot milk.
    usualIngredients: [milk]
  cafe_con_leche:
    target: café con leche
    english: white coffee
    description: Half coffee and half hot milk.
    usualIngredients: [milk]
  americano:
    target: americano
    english: long black coffee
    description: An espresso topped up with hot water.
  descafeinado:
    target: descafeinado
    english: decaf
    description: Decaffeinated coffee, from the machine or a sachet.
  cafe_bombon:
    target: café bombón
    english: coffee with condensed milk
    description: An espresso over sweet condensed milk.
    usualIngredients: [milk]
  carajillo:
    target: carajillo
    english: coffee with spirits
    description: An espresso with brandy or rum.
    usualIngredients: [alcohol]
  barraquito:
    target: barraquito
    english: Canarian layered coffee
    description: Coffee with condensed milk, liqueur, foam and cinnamon.
    usualIngredients: [milk, alcohol]
  chocolate_a_la_taza:
    target: chocolate a la taza
    english: thick hot chocolate
    description: Very thick chocolate for dipping churros.
    usualIngredients: [gluten, soy, milk]
  manzanilla:
    target: manzanilla
    english: camomile tea or dry sherry
    description: Camomile tea in a café, but a pale, dry sherry on a wine list.
    usualIngredients: [sulphites, alcohol]
  poleo_menta:
    target: poleo menta
    english: mint tea
    description: A mint infusion.
  tila:
    target: tila
    english: lime-flower tea
    description: A mild herbal infusion.
  horchata:
    target: horchata
    english: tiger nut drink
    description: A cold, sweet drink of ground tiger nuts, which are tubers; bottled brands often add milk protein.
    usualIngredients: [milk]
  granizado:
    target: granizado
    english: slush
    description: Crushed ice flavoured with lemon or coffee.
  batido:
    target: batido
    english: milkshake
    description: Cold flavoured milk.
    usualIngredients: [milk]
  zumo_natural:
    target: zumo natural
    english: fresh juice
    description: Freshly squeezed juice, usually orange.
  mosto:
    target: mosto
    english: grape juice
    description: Sweet grape juice served with ice, though in parts of Andalusia it is a young wine.
    usualIngredients: [sulphites, alcohol]
  gaseosa:
    target: gaseosa
    english: clear lemonade
    description: Lightly sweetened fizzy water.
  agua_con_gas:
    target: agua con gas
    english: sparkling water
    description: Fizzy mineral water.
  agua_sin_gas:
    target: agua sin gas
    english: still water
    description: Still mineral water.
  cana:
    target: caña
    english: small draught beer
    description: A small glass of lager.
    usualIngredients: [gluten, alcohol]
  jarra_de_cerveza:
    target: jarra de cerveza
    english: tankard of beer
    description: A large glass of draught lager.
    usualIngredients: [gluten, alcohol]
  tercio:
    target: tercio
    english: bottle of beer
    description: A third of a litre of beer.
    usualIngredients: [gluten, alcohol]
  botellin:
    target: botellín
    english: small bottle of beer
    description: A fifth or a quarter of a litre of beer.
    usualIngredients: [gluten, alcohol]
  clara:
    target: clara
    english: shandy
    description: Beer with lemon soda or lemonade.
    usualIngredients: [gluten, alcohol]
  sidra:
    target: sidra
    english: cider
    description: Sharp, still cider poured from a height.
    usualIngredients: [sulphites, alcohol]
  vino_tinto:
    target: vino tinto
    english: red wine
    description: Red wine by the glass or the bottle.
    usualIngredients: [sulphites, alcohol]
  vino_blanco:
    target: vino blanco
    english: white wine
    description: Chilled white wine.
    usualIngredients: [sulphites, alcohol]
  rosado:
    target: rosado
    english: rosé
    description: Chilled pink wine.
    usualIngredients: [sulphites, alcohol]
  crianza:
    target: crianza
    english: oak-aged wine
    description: Wine aged for a time in barrel and bottle.
    usualIngredients: [sulphites, alcohol]
  albarino:
    target: albariño
    english: Albariño
    description: A crisp Galician white wine.
    usualIngredients: [sulphites, alcohol]
  verdejo:
    target: verdejo
    english: Verdejo
    description: A fresh white wine, mostly from Rueda.
    usualIngredients: [sulphites, alcohol]
  txakoli:
    target: txakoli
    english: Basque white wine
    description: A sharp, slightly fizzy white wine.
    usualIngredients: [sulphites, alcohol]
  cava:
    target: cava
    english: sparkling wine
    description: Spanish bottle-fermented sparkling wine.
    usualIngredients: [sulphites, alcohol]
  fino:
    target: fino
    english: dry sherry
    description: A pale, very dry sherry, served cold.
    usualIngredients: [sulphites, alcohol]
  amontillado:
    target: amontillado
    english: amber sherry
    description: A dry, nutty-tasting aged sherry.
    usualIngredients: [sulphites, alcohol]
  oloroso:
    target: oloroso
    english: dark sherry
    description: A rich, usually dry sherry.
    usualIngredients: [sulphites, alcohol]
  pedro_ximenez:
    target: Pedro Ximénez
    english: sweet sherry
    description: A black, syrupy dessert wine.
    usualIngredients: [sulphites, alcohol]
  vermu:
    target: vermú
    english: vermouth
    description: Sweet, herby wine served over ice with an olive.
    usualIngredients: [sulphites, alcohol]
  sangria:
    target: sangría
    english: sangria
    description: Red wine with fruit, sugar and spirits.
    usualIngredients: [sulphites, alcohol]
  tinto_de_verano:
    target: tinto de verano
    english: wine with lemonade
    description: Red wine and lemonade over ice.
    usualIngredients: [sulphites, alcohol]
  calimocho:
    target: calimocho
    english: wine with cola
    description: Red wine and cola over ice.
    usualIngredients: [sulphites, alcohol]
  rebujito:
    target: rebujito
    english: sherry spritzer
    description: Dry sherry with lemon-lime soda.
    usualIngredients: [sulphites, alcohol]
  agua_de_valencia:
    target: agua de Valencia
    english: cava cocktail
    description: Cava and orange juice with gin and vodka.
    usualIngredients: [sulphites, alcohol]
  cubata:
    target: cubata
    english: spirit and mixer
    description: A large measure of spirit with a soft drink.
    usualIngredients: [alcohol]
  orujo:
    target: orujo
    english: grape spirit
    description: A strong spirit, plain or flavoured with herbs.
    usualIngredients: [alcohol]
  pacharan:
    target: pacharán
    english: sloe liqueur
    description: Aniseed liqueur flavoured with sloes.
    usualIngredients: [alcohol]
  chupito:
    target: chupito
    english: shot
    description: A small glass of liqueur after a meal.
    usualIngredients: [alcohol]
Sauces and cooking terms:
  a_la_plancha:
    target: a la plancha
    english: griddled
    description: Cooked on a hot metal plate with a little oil.
  a_la_brasa:
    target: a la brasa
    english: chargrilled
    description: Cooked over embers.
  a_la_parrilla:
    target: a la parrilla
    english: grilled
    description: Cooked on a grill.
  al_horno:
    target: al horno
    english: baked
    description: Cooked in the oven.
  al_vapor:
    target: al vapor
    english: steamed
    description: Cooked in steam.
  a_la_sal:
    target: a la sal
    english: salt-baked
    description: Baked in a crust of salt that is then removed.
  a_la_romana:
    target: a la romana
    english: battered
    description: Dipped in flour and egg and fried.
    usualIngredients: [gluten, egg]
  a_la_andaluza:
    target: a la andaluza
    english: floured and fried
    description: Dusted with flour and deep-fried.
    usualIngredients: [gluten]
  a_la_marinera:
    target: a la marinera
    english: in wine sauce
    description: Cooked with onion, garlic, white wine and fish stock.
    usualIngredients: [gluten, molluscs, fish, sulphites, alcohol]
  a_la_gallega:
    target: a la gallega
    english: Galician style
    description: Boiled and dressed with oil and paprika.
  al_ajillo:
    target: al ajillo
    english: with garlic
    description: Fried in oil with plenty of garlic, and often white wine.
    usualIngredients: [sulphites, alcohol]
  en_escabeche:
    target: en escabeche
    english: pickled
    description: Cooked and kept in vinegar, oil and spices.
    usualIngredients: [sulphites, alcohol]
  en_adobo:
    target: en adobo
    english: marinated
    description: Steeped in vinegar, garlic and spices.
    usualIngredients: [sulphites]
  en_su_tinta:
    target: en su tinta
    english: in its ink
    description: In a black sauce of squid ink.
    usualIngredients: [gluten, molluscs, fish, sulphites, alcohol]
  asado:
    target: asado
    english: roast
    description: Roasted in the oven.
  frito:
    target: frito
    english: fried
    description: Fried in oil, often shared with other foods.
  guisado:
    target: guisado
    english: stewed
    description: Slowly cooked in a sauce.
  rebozado:
    target: rebozado
    english: coated
    description: Coated in flour and egg and fried.
    usualIngredients: [gluten, egg]
  empanado:
    target: empanado
    english: breaded
    description: Coated in egg and breadcrumbs and fried.
    usualIngredients: [gluten, egg]
  gratinado:
    target: gratinado
    english: gratin
    description: Browned under the grill, usually with cheese.
    usualIngredients: [gluten, milk]
  relleno:
    target: relleno
    english: stuffed
    description: Filled with another ingredient.
  ahumado:
    target: ahumado
    english: smoked
    description: Cured with smoke.
  crudo:
    target: crudo
    english: raw
    description: Served uncooked.
  picante:
    target: picante
    english: spicy
    description: Hot with chilli.
  casero:
    target: casero
    english: home-made
    description: Made on the premises.
  poco_hecho:
    target: poco hecho
    english: rare
    description: Red in the middle.
  al_punto:
    target: al punto
    english: medium
    description: Pink in the middle.
  muy_hecho:
    target: muy hecho
    english: well done
    description: Cooked right through.
  alioli:
    target: alioli
    english: garlic mayonnaise
    description: A strong garlic sauce, usually made with egg and sometimes milk.
    usualIngredients: [egg, milk]
  romesco:
    target: romesco
    english: pepper and nut sauce
    description: Roast tomato and dried pepper ground with almonds, hazelnuts and bread.
    usualIngredients: [gluten, tree_nuts, sulphites]
  picada:
    target: picada
    english: nut thickener
    description: Ground nuts, bread and garlic stirred into Catalan stews.
    usualIngredients: [gluten, tree_nuts]
  mojo_picon:
    target: mojo picón
    english: red mojo
    description: A hot Canarian sauce of peppers, garlic and vinegar, often with bread.
    usualIngredients: [gluten, sulphites]
  mojo_verde:
    target: mojo verde
    english: green mojo
    description: A Canarian sauce of coriander, garlic and vinegar.
    usualIngredients: [sulphites]
  sofrito:
    target: sofrito
    english: fried base
    description: Onion, garlic and tomato slowly fried in oil.
  bechamel:
    target: bechamel
    english: white sauce
    description: A sauce of milk, butter and flour.
    usualIngredients: [gluten, milk]
  vinagreta:
    target: vinagreta
    english: vinaigrette
    description: Oil and vinegar with chopped onion and pepper.
    usualIngredients: [mustard, sulphites]
Portions and prices:
  tapa:
    target: tapa
    english: small plate
    description: A few mouthfuls, served with a drink.
  pincho:
    target: pincho
    english: bar snack
    description: A single portion, often on bread; in the Basque Country it is written “pintxo”.
    usualIngredients: [gluten]
  media_racion:
    target: media ración
    english: half portion
    description: A medium plate for one or two.
  racion:
    target: ración
    english: full portion
    description: A large plate to share.
  menu_del_dia:
    target: menú del día
    english: set lunch
    description: Two courses at a fixed price, usually with bread, a drink and dessert.
  plato_combinado:
    target: plato combinado
    english: one-plate meal
    description: Meat, fish or eggs with chips and salad on one plate.
  primeros:
    target: primeros
    english: first courses
    description: The starters of a set menu.
  segundos:
    target: segundos
    english: main courses
    description: The meat and fish dishes of a set menu.
  guarnicion:
    target: guarnición
    english: side dish
    description: The potatoes or vegetables that come with a dish.
  segun_mercado:
    target: según mercado
    english: market price
    description: The price changes daily, so ask before ordering.
  por_encargo:
    target: por encargo
    english: to order
    description: It must be ordered in advance.
