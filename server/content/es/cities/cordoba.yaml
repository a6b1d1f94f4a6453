name: Córdoba
countryCode: ES
position: [37.8845, -4.7796]
radiusKm: 12
venues:
  mezquita:
    name: Mezquita-Catedral de Córdoba
    englishName: Mosque-Cathedral of Córdoba
    kind: Cathedral
    scenario: place_of_worship
    position: [37.879, -4.7794]
    matchRadiusM: 100
    note: >-
      The great mosque has been a cathedral since 1236, and only Catholic worship is permitted inside. Remove your hat, speak softly and buy
      the bell tower ticket separately.
    phrases:
      get-free-first-thing:
        target: ¿Se puede entrar gratis a primera hora?
        english: Can I get in free first thing?
        responses:
          - target: Sí, menos los domingos.
            meaning: Yes, except on Sundays.
          - target: Sí, en silencio y sin grupos.
            meaning: Yes, in silence and with no groups.
      which-way-mihrab:
        target: ¿Hacia dónde queda el mihrab?
        english: Which way is the mihrab?
        responses:
          - target: En el muro del fondo.
            meaning: On the far wall.
          - target: Recto, donde vea el mosaico dorado.
            meaning: Straight on, where you see the gold mosaic.
      which-oldest-part-mosque:
        isSmallTalk: true
        target: ¿Cuál es la parte más antigua de la mezquita?
        english: Which is the oldest part of the mosque?
        responses:
          - target: Esta, nada más entrar.
            meaning: This one, just as you come in.
          - target: La que da al patio, a la derecha.
            meaning: The part by the courtyard, on the right.
      minaret-inside-bell-tower:
        isSmallTalk: true
        target: ¿Se puede ver el alminar dentro del campanario?
        english: Can you see the minaret inside the bell tower?
        responses:
          - target: Sí, se ve al subir.
            meaning: Yes, you see it on the way up.
          - target: Sí, pero necesita otro tique.
            meaning: Yes, but you need another ticket.
      how-many-columns-left:
        isSmallTalk: true
        target: ¿Cuántas columnas quedan?
        english: How many columns are left?
        responses:
          - target: Más de ochocientas.
            meaning: More than eight hundred.
          - target: Muchas, y no hay dos iguales.
            meaning: A lot, and no two alike.
  alcazar:
    name: Alcázar de los Reyes Cristianos
    englishName: Alcázar of the Christian Monarchs
    kind: Castle
    scenario: museum
    position: [37.8767, -4.782]
    matchRadiusM: 120
    note: >-
      The terraced gardens are the main attraction of this royal fortress. Parts close for restoration, so ask what is open; in summer, come
      early.
    phrases:
      towers-open-today-or:
        target: ¿Hoy abren las torres o solo los jardines?
        english: Are the towers open today, or just the gardens?
        responses:
          - target: Solo los jardines.
            meaning: Just the gardens.
          - target: Una torre, por turnos.
            meaning: One tower, in turns.
      where-statue-columbus-monarchs:
        target: ¿Dónde está la estatua de Colón con los reyes?
        english: Where’s the statue of Columbus with the monarchs?
        responses:
          - target: En el paseo de los cipreses.
            meaning: On the cypress walk.
          - target: Pasados los estanques.
            meaning: Past the pools.
      royal-stables-next-door:
        target: ¿Las caballerizas reales están aquí al lado?
        english: Are the royal stables next door?
        responses:
          - target: Sí, pasando el arco.
            meaning: Yes, through the arch.
          - target: Sí, por la tarde hay espectáculo.
            meaning: Yes, there’s a show in the evening.
      where-roman-mosaics-come:
        isSmallTalk: true
        target: ¿De dónde salieron los mosaicos romanos?
        english: Where did the Roman mosaics come from?
        responses:
          - target: De la plaza de la Corredera.
            meaning: From Plaza de la Corredera.
          - target: Aparecieron bajo un mercado.
            meaning: They turned up under a market.
  medina-azahara:
    name: Medina Azahara
    kind: Ruins
    scenario: museum
    position: [37.886, -4.8677]
    matchRadiusM: 900
    note: >-
      The caliph’s ruined city lies west of Córdoba. Everyone starts at the museum and takes a shuttle uphill; bring water and a hat, as
      there is almost no shade.
    phrases:
      where-pay-shuttle-site:
        target: ¿Dónde se paga la lanzadera al yacimiento?
        english: Where do I pay for the shuttle to the site?
        responses:
          - target: Aquí, en el museo.
            meaning: Here, at the museum.
          - target: Va incluida en su autobús turístico.
            meaning: It’s included with your tourist bus.
      caliph-reception-hall-open:
        target: ¿Está abierto el Salón Rico?
        english: Is the caliph’s reception hall open?
        responses:
          - target: Sigue en restauración.
            meaning: It’s still being restored.
          - target: Se ve solo por fuera.
            meaning: You only see it from outside.
      worth-seeing-film-before:
        target: ¿Conviene ver el vídeo antes de subir?
        english: Is it worth seeing the film before going up?
        responses:
          - target: Sí, se entiende todo mejor.
            meaning: Yes, it all makes more sense.
          - target: Suba primero, antes del calor.
            meaning: Go up first, before the heat.
      how-much-city-been:
        isSmallTalk: true
        target: ¿Qué parte de la ciudad se ha excavado?
        english: How much of the city has been excavated?
        responses:
          - target: Una décima parte, más o menos.
            meaning: About a tenth.
          - target: Muy poco; el resto sigue enterrado.
            meaning: Very little; the rest is still buried.
  sinagoga:
    name: Sinagoga de Córdoba
    englishName: Córdoba Synagogue
    kind: Synagogue
    scenario: place_of_worship
    position: [37.8797, -4.7834]
    matchRadiusM: 25
    note: >-
      This tiny synagogue of 1315 is one of very few to survive in Spain. Only a handful of people fit at a time, so wait in the lane until
      the attendant calls you.
    phrases:
      queue-in-lane:
        target: ¿Esta es la cola para la sinagoga?
        english: Is this the queue for the synagogue?
        responses:
          - target: Sí, pero va rápido. Entran de diez en diez.
            meaning: Yes, but it moves quickly. They go in ten at a time.
          - target: No, esto es un grupo. Pase usted.
            meaning: No, this is a group. Go ahead.
      looking-statue-maimonides:
        target: Busco la estatua de Maimónides.
        english: I’m looking for the statue of Maimonides.
        responses:
          - target: Calle abajo, en una placita.
            meaning: Down the street, in a little square.
          - target: A un minuto, a la derecha.
            meaning: A minute away, to the right.
      what-hebrew-inscriptions-say:
        isSmallTalk: true
        target: ¿Qué dicen las inscripciones en hebreo?
        english: What do the Hebrew inscriptions say?
        responses:
          - target: Son sobre todo salmos.
            meaning: They’re mostly psalms.
          - target: Una da la fecha de la obra.
            meaning: One gives the date it was built.
      women-gallery:
        isSmallTalk: true
        target: ¿Aquella es la galería de las mujeres?
        english: Is that the women’s gallery?
        responses:
          - target: Sí, sobre la entrada.
            meaning: Yes, above the entrance.
          - target: Sí, pero no se sube.
            meaning: Yes, but you can’t go up.
      why-cross-painted-here:
        isSmallTalk: true
        target: ¿Por qué hay una cruz pintada?
        english: Why is there a cross painted here?
        responses:
          - target: Después fue una ermita.
            meaning: It later became a chapel.
          - target: Es posterior a la expulsión.
            meaning: It dates from after the expulsion.
  viana:
    name: Palacio de Viana
    englishName: Viana Palace
    kind: Palace
    scenario: museum
    position: [37.8886, -4.774]
    matchRadiusM: 70
    note: >-
      This mansion shows Córdoba’s courtyard tradition all year round. You can tour the patios on your own or add a guided visit of the
      rooms, so say which you want.
    phrases:
      just-twelve-courtyards-not:
        target: Solo los doce patios, sin el interior.
        english: Just the twelve courtyards, not the interior.
        responses:
          - target: Siga la numeración.
            meaning: Follow the numbers.
          - target: Calcule una hora.
            meaning: Allow an hour.
      which-courtyard-most-flowers:
        target: ¿Qué patio está más florido ahora?
        english: Which courtyard has the most flowers now?
        responses:
          - target: El de los Jardineros.
            meaning: The Gardeners’ Courtyard.
          - target: Ahora huele a azahar el de los Naranjos.
            meaning: The Orange Courtyard smells of blossom now.
      when-patio-festival:
        target: ¿Cuándo es la fiesta de los Patios?
        english: When is the Patio Festival?
        responses:
          - target: En la primera mitad de mayo.
            meaning: In the first half of May.
          - target: En mayo; abren casas particulares.
            meaning: In May; private houses open up.
      how-they-water-high:
        isSmallTalk: true
        target: ¿Cómo riegan las macetas altas?
        english: How do they water the high pots?
        responses:
          - target: Con una lata atada a una caña.
            meaning: With a can tied to a cane.
          - target: Una a una, cada mañana.
            meaning: One by one, every morning.
  calahorra:
    name: Torre de la Calahorra
    englishName: Calahorra Tower
    kind: Tower
    scenario: museum
    position: [37.8756, -4.7766]
    matchRadiusM: 35
    note: >-
      The gate tower at the far end of the Roman bridge holds a museum of life in al-Andalus. The visit relies on headphones, so ask for
      your language.
    phrases:
      philosophers-recording-english:
        target: ¿La grabación de los filósofos está en inglés?
        english: Is the philosophers’ recording in English?
        responses:
          - target: Sí, ahora se la pongo en inglés.
            meaning: Yes, I’ll set it to English now.
          - target: Sí, empieza sola en cada sala.
            meaning: Yes, it starts by itself in each room.
      see-whole-roman-bridge:
        target: ¿Desde la azotea se ve el puente romano entero?
        english: Can you see the whole Roman bridge from the roof?
        responses:
          - target: Entero, con la Mezquita detrás.
            meaning: All of it, with the Mezquita behind.
          - target: Sí, es la mejor foto.
            meaning: Yes, it’s the best photo.
      where-model-mosque:
        target: ¿Dónde está la maqueta de la mezquita?
        english: Where is the model of the mosque?
        responses:
          - target: En la planta de arriba.
            meaning: On the top floor.
          - target: Arriba; agáchese para ver dentro.
            meaning: Upstairs; bend down to see inside.
      what-wheel-river:
        isSmallTalk: true
        target: ¿Qué es esa rueda junto al río?
        english: What’s that wheel by the river?
        responses:
          - target: Una noria, la Albolafia.
            meaning: A waterwheel, the Albolafia.
          - target: Subía agua a los jardines.
            meaning: It raised water to the gardens.
  romero-de-torres:
    name: Museo Julio Romero de Torres
    englishName: Julio Romero de Torres Museum
    scenario: museum
    position: [37.881, -4.7746]
    matchRadiusM: 35
    note: >-
      Córdoba’s best-loved painter has a museum across a courtyard from the Fine Arts Museum. They have separate desks, so check which door
      you want.
    phrases:
      where-his-girl-brazier:
        target: ¿Dónde está La chiquita piconera?
        english: Where is the painting La chiquita piconera?
        responses:
          - target: Arriba, es la más famosa.
            meaning: Upstairs, it’s the most famous one.
          - target: En la última sala.
            meaning: In the last room.
      which-hundred-peseta-note:
        isSmallTalk: true
        target: ¿Qué cuadro salía en el billete de cien pesetas?
        english: Which painting was on the hundred-peseta note?
        responses:
          - target: La Fuensanta.
            meaning: La Fuensanta.
          - target: Ese cuadro no lo tenemos aquí.
            meaning: We don’t have that painting here.
      painter-live-house:
        isSmallTalk: true
        target: ¿El pintor vivía en esta casa?
        english: Did the painter live in this house?
        responses:
          - target: Sí, nació aquí.
            meaning: Yes, he was born here.
          - target: Sí, su padre llevaba el museo.
            meaning: Yes, his father ran the museum.
      potro-inn-don-quixote:
        isSmallTalk: true
        target: ¿La posada del Potro es la del Quijote?
        english: Is the Potro inn the one in Don Quixote?
        responses:
          - target: Cervantes menciona esta plaza.
            meaning: Cervantes mentions this square.
          - target: Está enfrente; ahora es un centro de flamenco.
            meaning: It’s opposite; it’s a flamenco centre now.
  arqueologico:
    name: Museo Arqueológico de Córdoba
    englishName: Archaeological Museum of Córdoba
    scenario: museum
    position: [37.8817, -4.7781]
    matchRadiusM: 45
    note: >-
      The museum was extended over the city’s Roman theatre. Ask for “el teatro romano” at the desk, as many visitors miss the basement, and
      keep to the walkways over the ruins.
    phrases:
      looking-crouching-aphrodite:
        target: Busco la Afrodita agachada.
        english: I’m looking for the crouching Aphrodite.
        responses:
          - target: Con la escultura romana.
            meaning: With the Roman sculpture.
          - target: La tiene al doblar la esquina.
            meaning: It’s just round the corner.
      capitals-medina-azahara:
        target: ¿Hay capiteles de Medina Azahara?
        english: Are there capitals from Medina Azahara?
        responses:
          - target: Sí, parecen de encaje.
            meaning: Yes, they look like lace.
          - target: Varios, en la parte islámica.
            meaning: Several, in the Islamic section.
      roman-theatre-under-museum:
        isSmallTalk: true
        target: ¿El teatro romano está debajo del museo?
        english: Is the Roman theatre under the museum?
        responses:
          - target: Sí, baje al sótano.
            meaning: Yes, go down to the basement.
          - target: Sí, se recorre por pasarelas.
            meaning: Yes, you cross it on walkways.
      where-iberian-lion-come:
        isSmallTalk: true
        target: ¿De dónde procede el león ibérico?
        english: Where does the Iberian lion come from?
        responses:
          - target: De un pueblo de la provincia.
            meaning: From a village in the province.
          - target: De una tumba; la protegía.
            meaning: From a tomb, which it guarded.
  bar-santos:
    name: Bar Santos
    scenario: tapas_bar
    position: [37.8793, -4.7784]
    matchRadiusM: 25
    note: >-
      This tiny bar beside the Mezquita is known for omelettes as tall as a cake. Order at the counter, take your plate outside and bin it
      afterwards.
    phrases:
      wedge-giant-omelette:
        target: Un trozo de la tortilla gigante.
        english: A wedge of the giant omelette.
        responses:
          - target: ¿Con pan?
            meaning: With bread?
          - target: ¿Uno o dos tenedores?
            meaning: One fork or two?
      pour-salmorejo-over:
        target: ¿Me echa salmorejo por encima?
        english: Could you pour salmorejo over it?
        responses:
          - target: Se lo pongo en un vasito.
            meaning: I’ll put it in a little cup.
          - target: Sí, se cobra como otra tapa.
            meaning: Yes, it’s charged as another tapa.
      eat-mezquita-wall:
        target: ¿Se puede comer junto al muro de la Mezquita?
        english: Can we eat by the Mezquita wall?
        responses:
          - target: Mucha gente lo hace.
            meaning: Lots of people do.
          - target: No dejen nada tirado, eso sí.
            meaning: Just don’t leave any litter.
      how-many-eggs-go:
        isSmallTalk: true
        target: ¿Cuántos huevos lleva cada una?
        english: How many eggs go into each one?
        responses:
          - target: Unos treinta.
            meaning: About thirty.
          - target: Muchos, y kilos de patatas.
            meaning: Lots, and kilos of potatoes.
  bodegas-campos:
    name: Bodegas Campos
    scenario: restaurant
    position: [37.8813, -4.7724]
    matchRadiusM: 45
    note: >-
      A former winery of linked houses and courtyards serves classic Córdoba cooking. Say whether you want the informal tavern or the
      restaurant, and ask to look round afterwards.
    phrases:
      cordoba-style-oxtail:
        target: El rabo de toro a la cordobesa.
        english: The Córdoba-style oxtail.
        responses:
          - target: Buena elección, está muy tierno.
            meaning: Good choice, it’s very tender.
          - target: ¿Lo prefiere deshuesado?
            meaning: Would you prefer it boned?
      fino-montilla-not-jerez:
        target: Una copa de fino de Montilla.
        english: A glass of Montilla fino.
        responses:
          - target: Ahora mismo, bien frío.
            meaning: Right away, well chilled.
          - target: ¿Le pongo unas aceitunas?
            meaning: Would you like some olives with it?
      wander-round-courtyards-after:
        target: ¿Podemos recorrer los patios después de comer?
        english: May we wander round the courtyards after lunch?
        responses:
          - target: Claro, y vean los carteles de feria.
            meaning: Of course, and see the old fair posters.
          - target: Algunos están ocupados con una boda.
            meaning: Some are in use for a wedding.
      what-mazamorra:
        target: ¿Qué es la mazamorra?
        english: What is mazamorra?
        responses:
          - target: Una crema fría de almendra.
            meaning: A cold almond cream.
          - target: Como el salmorejo, pero sin tomate.
            meaning: Like salmorejo, but with no tomato.
  salinas:
    name: Taberna Salinas
    scenario: restaurant
    position: [37.8843, -4.7754]
    matchRadiusM: 30
    note: >-
      This tiled tavern has been serving home cooking since 1879. Wait in the little bar until a table is free, and order plates to share.
    phrases:
      salmorejo-ham-side:
        target: Un salmorejo con el jamón aparte.
        english: A salmorejo with the ham on the side.
        responses:
          - target: ¿El huevo sí se lo pongo?
            meaning: Shall I still add the egg?
          - target: Sin problema, en un platito.
            meaning: No problem, on a saucer.
      chopped-oranges-salt-cod:
        target: Naranjas picadas con bacalao.
        english: Chopped oranges with salt cod.
        responses:
          - target: Van con aceite de aquí.
            meaning: They come with local olive oil.
          - target: Es un plato frío, ¿vale?
            meaning: It’s a cold dish, OK?
      fried-pork-roll-enough:
        target: ¿El flamenquín da para dos?
        english: Is the fried pork roll enough for two?
        responses:
          - target: Sí, se lo traigo cortado.
            meaning: Yes, I’ll bring it sliced.
          - target: Con otra cosita, sí.
            meaning: With something else small, yes.
      columns-round-corner-roman:
        isSmallTalk: true
        target: ¿Las columnas de la esquina son del templo romano?
        english: Are the columns round the corner the Roman temple?
        responses:
          - target: Sí, junto al ayuntamiento.
            meaning: Yes, by the town hall.
          - target: Sí, de noche las iluminan.
            meaning: Yes, they’re lit at night.
  el-churrasco:
    name: El Churrasco
    scenario: restaurant
    position: [37.8806, -4.7821]
    matchRadiusM: 30
    note: >-
      This Judería restaurant is named after its charcoal-grilled pork. Book for the courtyard, and ask your waiter about seeing the wine
      cellar down the street.
    phrases:
      cordoba-grilled-pork-its:
        target: El churrasco cordobés con sus dos salsas.
        english: The Córdoba grilled pork with its two sauces.
        responses:
          - target: La roja pica un poco.
            meaning: The red one is a bit hot.
          - target: Es solomillo de cerdo a la brasa.
            meaning: It’s chargrilled pork fillet.
      show-diners-wine-cellar:
        target: ¿Enseñan la bodega a los clientes?
        english: Do you show diners the wine cellar?
        responses:
          - target: Sí, cuando terminen les acompañamos.
            meaning: Yes, we’ll take you when you finish.
          - target: Hoy no puede ser.
            meaning: It isn’t possible today.
      beef-los-pedroches:
        target: ¿La ternera es de Los Pedroches?
        english: Is the beef from Los Pedroches?
        responses:
          - target: Sí, del norte de la provincia.
            meaning: Yes, from the north of the province.
          - target: Venga y elija la pieza.
            meaning: Come and choose your cut.
      slice-cordoba-pumpkin-pastry:
        target: Una porción de pastel cordobés.
        english: A slice of Córdoba pumpkin pastry.
        responses:
          - target: ¿Con una copita de vino dulce?
            meaning: With a little glass of sweet wine?
          - target: Lleva hojaldre y cabello de ángel.
            meaning: It’s puff pastry and pumpkin jam.
  mercado-victoria:
    name: Mercado Victoria
    englishName: Victoria Market
    scenario: market
    position: [37.8836, -4.785]
    matchRadiusM: 55
    note: >-
      An old iron fairground pavilion in the gardens now houses food stalls. Pay at each one, and find a shared table before the evening
      rush.
    phrases:
      which-stall-different-flavours:
        target: ¿Qué puesto tiene salmorejos de varios sabores?
        english: Which stall has different flavours of salmorejo?
        responses:
          - target: Mire en el pasillo central.
            meaning: Look in the central aisle.
          - target: Yo tengo el de siempre.
            meaning: I have the traditional one.
      call-when-skewers-ready:
        target: ¿Me avisan cuando estén los pinchitos?
        english: Will you call me when the skewers are ready?
        responses:
          - target: Sí, le pitará este aparato.
            meaning: Yes, this pager will beep.
          - target: Vuelva en cinco minutos.
            meaning: Come back in five minutes.
      snail-season:
        target: ¿Es época de caracoles?
        english: Is it snail season?
        responses:
          - target: En primavera, en los quioscos.
            meaning: In spring, at the kiosks.
          - target: Ya se ha acabado la temporada.
            meaning: The season is over now.
      use-fairground-pavilion:
        isSmallTalk: true
        target: ¿Esto era una caseta de feria?
        english: Did this use to be a fairground pavilion?
        responses:
          - target: Sí, la del Círculo de la Amistad.
            meaning: Yes, the Círculo de la Amistad club’s.
          - target: Sí, la feria se hacía aquí.
            meaning: Yes, the fair used to be held here.
  station:
    name: Córdoba Central
    localName: Estación de Córdoba
    scenario: train_station
    position: [37.8885, -4.7895]
    matchRadiusM: 200
    note: >-
      Many visitors stop here for a few hours between Madrid and Seville. Trains pause only briefly, so be on the platform early; the bus
      station is directly opposite.
    phrases:
      where-leave-cases-see:
        target: ¿Dónde puedo dejar las maletas mientras visito la Mezquita?
        english: Where can I leave my cases while I visit the Mezquita?
        responses:
          - target: Pregunte en la estación de autobuses.
            meaning: Ask at the bus station.
          - target: Hay consignas privadas cerca.
            meaning: There are private lockers nearby.
      how-far-foot-jewish:
        target: ¿Cuánto hay andando hasta la Judería?
        english: How far is it on foot to the Jewish quarter?
        responses:
          - target: Veinte minutos, por los jardines.
            meaning: Twenty minutes, through the gardens.
          - target: Con este calor, coja el tres.
            meaning: In this heat, take the number three.
      seville-or-malaga:
        target: ¿Este va a Sevilla o a Málaga?
        english: Is this one for Seville or Málaga?
        responses:
          - target: A Sevilla; el de Málaga viene detrás.
            meaning: Seville; the Málaga one is behind.
          - target: Mire el número de tren en su billete.
            meaning: Check the train number on your ticket.
      what-ruins-beside-tracks:
        isSmallTalk: true
        target: ¿Qué son las ruinas junto a las vías?
        english: What are the ruins beside the tracks?
        responses:
          - target: Un palacio romano.
            meaning: A Roman palace.
          - target: Aparecieron al construir la estación.
            meaning: They were found when the station was built.
