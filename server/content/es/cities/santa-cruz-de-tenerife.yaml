name: Santa Cruz de Tenerife
countryCode: ES
position: [28.4636, -16.2518]
radiusKm: 14
venues:
  auditorio:
    name: Auditorio de Tenerife
    englishName: Tenerife Auditorium
    kind: Concert Hall
    scenario: attraction
    position: [28.456, -16.2513]
    matchRadiusM: 100
    note: >-
      Calatrava’s white concert hall curls over the sea front. The foyer and café are open to all; to see the halls, ask at the desk for “la
      visita guiada”. Rehearsals can change the route, so check what is included before paying.
    phrases:
      tour-go-into-symphony:
        target: ¿La visita incluye la sala sinfónica?
        english: Does the tour include the symphony hall?
        responses:
          - target: Si no hay ensayo, sí.
            meaning: Yes, unless there’s a rehearsal.
          - target: Hoy solo la de cámara.
            meaning: Only the chamber hall today.
      where-rocks-painted-musicians:
        target: ¿Dónde están las rocas con caras de músicos?
        english: Where are the rocks painted with musicians’ faces?
        responses:
          - target: Detrás, junto al mar.
            meaning: Behind, by the sea.
          - target: En el rompeolas; no baje a ellas.
            meaning: On the breakwater; don’t climb down.
      tenerife-symphony-playing-week:
        target: ¿Toca la Sinfónica de Tenerife esta semana?
        english: Is the Tenerife Symphony playing this week?
        responses:
          - target: El viernes por la tarde.
            meaning: On Friday evening.
          - target: Esta semana hay ópera.
            meaning: There’s opera this week.
      roof-meant-wave:
        isSmallTalk: true
        target: ¿El techo representa una ola?
        english: Is the roof meant to be a wave?
        responses:
          - target: Cada uno ve una cosa.
            meaning: Everyone sees something different.
          - target: Una ola, una vela o una luna.
            meaning: A wave, a sail or a moon.
  muna:
    name: Museo de Naturaleza y Arqueología
    englishName: Museum of Nature and Archaeology
    scenario: museum
    position: [28.4638, -16.2494]
    matchRadiusM: 55
    note: >-
      Known as MUNA, this museum covers the islands’ volcanoes, wildlife and first inhabitants. The Guanche mummies are ancestors to many
      locals, so be discreet.
    phrases:
      guanche-mummies-top-floor:
        target: ¿Las momias guanches están en la última planta?
        english: Are the Guanche mummies on the top floor?
        responses:
          - target: Sí, en una sala aparte.
            meaning: Yes, in a separate room.
          - target: Sí, y se pide respeto.
            meaning: Yes, and we ask for respect.
      want-see-giant-lizard:
        target: Quería ver el lagarto gigante.
        english: I’d like to see the giant lizard.
        responses:
          - target: Está con los fósiles.
            meaning: It’s with the fossils.
          - target: Es una reconstrucción; ya no existe.
            meaning: It’s a reconstruction; it’s extinct.
      where-guanches-come:
        isSmallTalk: true
        target: ¿De dónde vinieron los guanches?
        english: Where did the Guanches come from?
        responses:
          - target: Del norte de África.
            meaning: From North Africa.
          - target: Eran de origen bereber.
            meaning: They were of Berber origin.
      explain-how-teide-formed:
        isSmallTalk: true
        target: ¿Explican cómo se formó el Teide?
        english: Do you explain how Teide was formed?
        responses:
          - target: Sí, en la parte de los volcanes.
            meaning: Yes, in the volcano section.
          - target: Sí, hay una proyección.
            meaning: Yes, there’s a film.
  tea:
    name: TEA Tenerife Espacio de las Artes
    scenario: museum
    position: [28.464, -16.251]
    matchRadiusM: 60
    note: >-
      A public ramp cuts through this arts centre, above a glass-walled library. Say “el TEA”, pronounced “TEH-ah”, and keep quiet among the
      readers.
    phrases:
      oscar-dominguez-work-show:
        target: ¿Hay obra de Óscar Domínguez expuesta?
        english: Is any Óscar Domínguez work on show?
        responses:
          - target: Sí, en la colección.
            meaning: Yes, in the collection.
          - target: Ahora solo un par de piezas.
            meaning: Just a couple of pieces at present.
      go-down-library-hanging:
        target: ¿Puedo bajar a la biblioteca de las lámparas?
        english: Can I go down to the library with the hanging lamps?
        responses:
          - target: Sí, es pública.
            meaning: Yes, it’s public.
          - target: Sí, pero sin fotografiar a la gente.
            meaning: Yes, but don’t photograph people.
      today-film-its-original:
        target: ¿La película de hoy es en versión original?
        english: Is today’s film in its original language?
        responses:
          - target: Sí, con subtítulos en español.
            meaning: Yes, with Spanish subtitles.
          - target: Solo hay cine el fin de semana.
            meaning: There are only films at weekends.
      what-holes-outside-wall:
        isSmallTalk: true
        target: ¿Qué son los agujeros de la fachada?
        english: What are the holes in the outside wall?
        responses:
          - target: Imitan el brillo del mar.
            meaning: They mimic the sparkle of the sea.
          - target: Son ventanas; mírelas desde dentro.
            meaning: They’re windows; see them from inside.
  palmetum:
    name: Palmetum
    kind: Garden
    scenario: outdoor_sight
    position: [28.4522, -16.2562]
    matchRadiusM: 200
    note: >-
      This botanical garden of palms was made on a former rubbish tip by the sea. It is arranged by region; ask for the short loop if the
      day is hot.
    phrases:
      which-way-caribbean-waterfall:
        target: ¿Por dónde se va a la cascada del Caribe?
        english: Which way to the Caribbean waterfall?
        responses:
          - target: Siga el camino principal.
            meaning: Follow the main path.
          - target: Es la zona más grande, no tiene pérdida.
            meaning: It’s the biggest area, you can’t miss it.
      which-canary-palm:
        target: ¿Cuál es la palmera canaria?
        english: Which is the Canary palm?
        responses:
          - target: La del tronco grueso.
            meaning: The one with the thick trunk.
          - target: Las del lado que mira a la ciudad.
            meaning: The ones on the side facing the city.
      really-rubbish-dump:
        isSmallTalk: true
        target: ¿De verdad esto era un vertedero?
        english: Was this really a rubbish dump?
        responses:
          - target: Sí, toda la montaña.
            meaning: Yes, the whole hill.
          - target: Sí, hasta los años ochenta.
            meaning: Yes, until the eighties.
      see-gran-canaria-viewpoint:
        isSmallTalk: true
        target: ¿Se ve Gran Canaria desde el mirador?
        english: Can you see Gran Canaria from the viewpoint?
        responses:
          - target: Si no hay calima, sí.
            meaning: Yes, if there’s no dust haze.
          - target: Hoy se adivina un poco.
            meaning: You can just make it out today.
  recova:
    name: Mercado de Nuestra Señora de África
    englishName: Our Lady of Africa Market
    scenario: market
    position: [28.4637, -16.2524]
    matchRadiusM: 60
    note: >-
      Everyone calls this courtyard market “la Recova”. Fish is downstairs, and stallholders are generous with tastes if you greet them
      first.
    phrases:
      jar-red-mojo-sauce:
        target: Un bote de mojo rojo y otro de verde.
        english: A jar of red mojo sauce and one of green.
        responses:
          - target: El rojo, ¿suave o picón?
            meaning: The red, mild or hot?
          - target: El verde va con el pescado.
            meaning: The green goes with fish.
      how-eat-gofio:
        target: ¿Cómo se toma el gofio?
        english: How do you eat gofio?
        responses:
          - target: Con leche, o con caldo.
            meaning: With milk, or with broth.
          - target: Es harina tostada; va con todo.
            meaning: It’s toasted flour; it goes with anything.
      layered-barraquito-coffee-everything:
        target: Un barraquito completo.
        english: A layered barraquito coffee with everything.
        responses:
          - target: ¿Con licor?
            meaning: With liqueur?
          - target: Remuévalo después de la foto.
            meaning: Stir it after the photo.
      why-black-potatoes-so:
        isSmallTalk: true
        target: ¿Por qué son tan caras las papas negras?
        english: Why are the black potatoes so dear?
        responses:
          - target: Se dan muy pocas.
            meaning: The crop is very small.
          - target: Pruébelas; por dentro son amarillas.
            meaning: Try them; they’re yellow inside.
  teresitas:
    name: Playa de Las Teresitas
    englishName: Las Teresitas Beach
    scenario: beach
    position: [28.509, -16.1855]
    matchRadiusM: 650
    note: >-
      A breakwater keeps this golden beach calm, below the Anaga mountains. Shade under the palms goes early, and the wind can whip up the
      sand.
    phrases:
      where-bus-santa-cruz:
        target: ¿Dónde para la guagua a Santa Cruz?
        english: Where does the bus to Santa Cruz stop?
        responses:
          - target: Junto al aparcamiento.
            meaning: By the car park.
          - target: Detrás; es la novecientos diez.
            meaning: At the back; it’s the 910.
      true-angel-sharks:
        target: ¿Es verdad que hay tiburones ángel?
        english: Is it true there are angel sharks?
        responses:
          - target: Sí, hay crías; no las toque.
            meaning: Yes, there are young ones; don’t touch them.
          - target: Sí, arrastre los pies al entrar.
            meaning: Yes, shuffle your feet as you go in.
      good-fish-san-andres:
        target: ¿Se come buen pescado en San Andrés?
        english: Is there good fish in San Andrés?
        responses:
          - target: Sí, pida cherne o vieja.
            meaning: Yes, ask for wreckfish or parrotfish.
          - target: Sí, está a diez minutos a pie.
            meaning: Yes, it’s ten minutes on foot.
      sand-brought-sahara:
        isSmallTalk: true
        target: ¿La arena la trajeron del Sáhara?
        english: Was the sand brought from the Sahara?
        responses:
          - target: Sí, en los años setenta.
            meaning: Yes, in the seventies.
          - target: Sí, antes era negra.
            meaning: Yes, it used to be black.
  concepcion:
    name: Iglesia de la Concepción
    englishName: Church of the Immaculate Conception
    kind: Church
    scenario: place_of_worship
    position: [28.4645, -16.2488]
    matchRadiusM: 40
    note: >-
      The city’s mother church has a dark stone tower and a wooden Canarian balcony. It opens mainly around services, so slip in quietly.
    phrases:
      where-chapel-ungilded-wood:
        target: ¿Dónde está la capilla de madera sin dorar?
        english: Where’s the chapel of ungilded wood?
        responses:
          - target: Junto a la sacristía.
            meaning: By the sacristy.
          - target: Pregunte si se la pueden abrir.
            meaning: Ask if they can open it for you.
      calle-de-la-noria:
        target: ¿La calle de la Noria empieza aquí?
        english: Does Calle de la Noria start here?
        responses:
          - target: Sí, frente a la torre.
            meaning: Yes, opposite the tower.
          - target: Sí, la de las terrazas.
            meaning: Yes, the one with the terraces.
      cross-named-city-kept:
        isSmallTalk: true
        target: ¿Guardan aquí la cruz que dio nombre a la ciudad?
        english: Is the cross that named the city kept here?
        responses:
          - target: Sí, en una urna.
            meaning: Yes, in a case.
          - target: Sí, sale en procesión en mayo.
            meaning: Yes, it’s carried in procession in May.
      tenerife-cathedral:
        isSmallTalk: true
        target: ¿Es esta la catedral de Tenerife?
        english: Is this Tenerife’s cathedral?
        responses:
          - target: No, esa está en La Laguna.
            meaning: No, that’s in La Laguna.
          - target: No, aunque muchos lo creen.
            meaning: No, though many think so.
  san-cristobal:
    name: Castillo de San Cristóbal
    englishName: San Cristóbal Castle
    kind: Ruins
    scenario: museum
    position: [28.4671, -16.2468]
    matchRadiusM: 60
    note: >-
      The remains of the fort lie beneath Plaza de España, down steps beside the lake. Ask for “el cañón Tigre”, the gun said to have cost
      Nelson his arm in 1797. The gallery is small, so let others out before you go down.
    phrases:
      where-steps-down-castle:
        target: ¿Por dónde se baja a los restos del castillo?
        english: Where are the steps down to the castle remains?
        responses:
          - target: Junto al lago, del lado del mar.
            meaning: By the lake, on the sea side.
          - target: Por esa escalera negra.
            meaning: Down those black steps.
      when-battle-enacted:
        target: ¿Cuándo recrean la batalla?
        english: When is the battle re-enacted?
        responses:
          - target: Hacia el veinticinco de julio.
            meaning: Around the twenty-fifth of July.
          - target: En julio, por estas calles.
            meaning: In July, in these streets.
      cannon-wounded-nelson:
        isSmallTalk: true
        target: ¿Este es el cañón que hirió a Nelson?
        english: Is this the cannon that wounded Nelson?
        responses:
          - target: El Tigre, según la tradición.
            meaning: El Tigre, according to tradition.
          - target: Eso decimos aquí.
            meaning: That’s what we say here.
      what-black-line-lake:
        isSmallTalk: true
        target: ¿Qué marca la línea negra del lago?
        english: What does the black line in the lake mark?
        responses:
          - target: Dónde estaban los muros.
            meaning: Where the walls stood.
          - target: La planta del castillo.
            meaning: The castle’s outline.
  garcia-sanabria:
    name: Parque García Sanabria
    englishName: García Sanabria Park
    kind: Park
    scenario: outdoor_sight
    position: [28.472, -16.2538]
    matchRadiusM: 160
    note: >-
      This lush park doubles as an open-air sculpture gallery. People arrange to meet at the flower clock; gardeners will name any tree if
      you ask.
    phrases:
      meeting-someone-flower-clock:
        target: He quedado en el reloj de flores, ¿dónde es?
        english: I’m meeting someone at the flower clock. Where is it?
        responses:
          - target: En la entrada de abajo.
            meaning: At the bottom entrance.
          - target: Junto al quiosco del café.
            meaning: By the café kiosk.
      bamboo-tunnel:
        target: ¿Hay un túnel de bambú?
        english: Is there a bamboo tunnel?
        responses:
          - target: Sí, por ese paseo.
            meaning: Yes, along that walk.
          - target: Sí, es lo más fresco del parque.
            meaning: Yes, it’s the coolest spot in the park.
      sculptures-continue-along-rambla:
        target: ¿Las esculturas siguen por la Rambla?
        english: Do the sculptures continue along the Rambla?
        responses:
          - target: Sí, hay hasta una de Moore.
            meaning: Yes, there’s even a Henry Moore.
          - target: Sí, salga por arriba.
            meaning: Yes, leave at the top.
      who-woman-fountain:
        isSmallTalk: true
        target: ¿Quién es la mujer de la fuente?
        english: Who is the woman in the fountain?
        responses:
          - target: Representa la fecundidad.
            meaning: She represents fertility.
          - target: Nadie en concreto, es un símbolo.
            meaning: No one in particular, she’s a symbol.
  mencey:
    name: Hotel Mencey
    localName: Iberostar Grand Mencey
    scenario: hotel
    position: [28.4744, -16.2524]
    matchRadiusM: 60
    note: >-
      The city’s grand hotel has stood beside the park since 1950. Greet the doorman; during carnival, ask about noise and street closures.
    phrases:
      need-permit-climb-teide:
        target: ¿Necesito permiso para subir al pico del Teide?
        english: Do I need a permit to climb to Teide’s summit?
        responses:
          - target: Sí, y se agotan con meses de antelación.
            meaning: Yes, and they go months ahead.
          - target: Sí, el teleférico no lo incluye.
            meaning: Yes, the cable car doesn’t include it.
      hear-carnival-rooms:
        target: ¿Se oye el carnaval desde las habitaciones?
        english: Can you hear the carnival from the rooms?
        responses:
          - target: Poco, la fiesta es más abajo.
            meaning: Not much, the party is further down.
          - target: Le doy una que dé al jardín, por si acaso.
            meaning: I’ll give you a garden room, just in case.
      recommend-farmhouse-wine-tavern:
        target: ¿Nos recomienda un guachinche?
        english: Could you recommend a farmhouse wine tavern?
        responses:
          - target: Los buenos están en el norte.
            meaning: The good ones are in the north.
          - target: Sí, pero necesitan coche.
            meaning: Yes, but you’ll need a car.
      what-mencey-mean:
        isSmallTalk: true
        target: ¿Qué significa mencey?
        english: What does “mencey” mean?
        responses:
          - target: Rey, en la lengua guanche.
            meaning: King, in the Guanche language.
          - target: Así llamaban a los reyes de la isla.
            meaning: It’s what the island’s kings were called.
  intercambiador:
    name: Intercambiador de Santa Cruz
    englishName: Santa Cruz Bus Station
    scenario: metro_bus
    position: [28.4582, -16.2532]
    matchRadiusM: 110
    note: >-
      Green island buses, called “guaguas”, and the tram start here. One rechargeable card covers both, and you tap out on journeys between
      towns.
    phrases:
      tram-go-up-la:
        target: ¿El tranvía sube hasta La Laguna?
        english: Does the tram go up to La Laguna?
        responses:
          - target: Sí, hasta la última parada.
            meaning: Yes, to the last stop.
          - target: Sí; lleve chaqueta, allí refresca.
            meaning: Yes; take a jacket, it’s cooler there.
      which-bus-goes-taganana:
        target: ¿Qué guagua va a Taganana?
        english: Which bus goes to Taganana?
        responses:
          - target: La novecientos cuarenta y seis.
            meaning: The 946.
          - target: Sale de arriba; hay muchas curvas.
            meaning: It leaves from upstairs; it’s very winding.
      direct-bus-los-cristianos:
        target: ¿Hay guagua directa a Los Cristianos?
        english: Is there a direct bus to Los Cristianos?
        responses:
          - target: Sí, la ciento diez.
            meaning: Yes, the 110.
          - target: Sí, una hora por la autopista.
            meaning: Yes, an hour on the motorway.
      bus-go-teide-here:
        target: ¿Sale de aquí alguna guagua para el Teide?
        english: Does any bus go to Teide from here?
        responses:
          - target: No, sale del Puerto de la Cruz.
            meaning: No, it leaves from Puerto de la Cruz.
          - target: Desde aquí, solo excursiones.
            meaning: From here, only excursions.
  tenerife-norte:
    name: Tenerife North Airport
    localName: Aeropuerto de Tenerife Norte
    scenario: airport
    position: [28.4875, -16.346]
    matchRadiusM: 1300
    note: >-
      Locals still call this airport Los Rodeos. Most international flights use Tenerife South, an hour away, so check the code on your
      ticket: TFN is here and TFS is there.
    phrases:
      flight-leave-north-or:
        target: ¿Mi vuelo sale de Tenerife Norte o de Tenerife Sur?
        english: Does my flight leave from Tenerife North or Tenerife South?
        responses:
          - target: De aquí, del Norte.
            meaning: From here, North.
          - target: Del Sur; coja un taxi ya.
            meaning: From South; take a taxi now.
      bus-between-two-airports:
        target: ¿Hay guagua entre los dos aeropuertos?
        english: Is there a bus between the two airports?
        responses:
          - target: Sí, tarda casi una hora.
            meaning: Yes, it takes nearly an hour.
          - target: Sí, mire el horario en la parada.
            meaning: Yes, see the timetable at the stop.
      planes-leaving-fog:
        target: ¿Con esta niebla salen los aviones?
        english: Are planes leaving in this fog?
        responses:
          - target: Salen, pero con retraso.
            meaning: They’re leaving, but late.
          - target: Algunos los mandan al Sur.
            meaning: Some are being sent to the South.
      which-side-see-teide:
        target: ¿Desde qué lado se ve el Teide al despegar?
        english: Which side do you see Teide on at take-off?
        responses:
          - target: Depende de la pista.
            meaning: It depends on the runway.
          - target: Pregunte a la tripulación.
            meaning: Ask the crew.
