name: Cádiz
countryCode: ES
position: [36.5298, -6.2926]
radiusKm: 9
venues:
  catedral:
    name: Catedral de Cádiz
    englishName: Cádiz Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [36.529, -6.2953]
    matchRadiusM: 60
    note: >-
      The golden-domed cathedral stands almost on the sea. The clock tower has its own door; people here speak fast and drop their s sounds,
      so ask them to slow down.
    phrases:
      clock-tower-climbed-ramp:
        target: ¿A la torre del Reloj se sube por una rampa?
        english: Is it a ramp up the clock tower?
        responses:
          - target: Sí, casi todo el camino.
            meaning: Yes, nearly all the way.
          - target: Sí, con unos escalones al final.
            meaning: Yes, with a few steps at the end.
      manuel-de-falla-crypt:
        isSmallTalk: true
        target: ¿Manuel de Falla está enterrado en la cripta?
        english: Is Manuel de Falla buried in the crypt?
        responses:
          - target: Sí, a un lado.
            meaning: Yes, to one side.
          - target: Sí, y pruebe el eco.
            meaning: Yes, and try the echo.
      what-nets-under-ceiling:
        isSmallTalk: true
        target: ¿Para qué son las redes del techo?
        english: What are the nets under the ceiling for?
        responses:
          - target: Es que la sal va deshaciendo la piedra.
            meaning: The salt is gradually crumbling the stone.
          - target: Por si cae algún trocito.
            meaning: In case any bits fall.
      why-front-two-colours:
        isSmallTalk: true
        target: ¿Por qué la fachada tiene dos colores?
        english: Why is the front two colours?
        responses:
          - target: Son dos piedras distintas.
            meaning: They’re two different stones.
          - target: Tardaron más de un siglo.
            meaning: It took over a century to build.
  torre-tavira:
    name: Torre Tavira
    englishName: Tavira Tower
    kind: Tower
    scenario: attraction
    position: [36.532, -6.2984]
    matchRadiusM: 30
    note: >-
      This merchants’ watchtower has a camera obscura, shown to small groups by language. Book a session, and allow time for the stairs.
    phrases:
      when-camera-obscura-session:
        target: ¿A qué hora es la sesión en inglés de la cámara oscura?
        english: What time is the camera obscura session in English?
        responses:
          - target: A las doce y media.
            meaning: At half past twelve.
          - target: Solo queda sitio en español.
            meaning: There’s only room in the Spanish one.
      see-anything-if-cloudy:
        target: ¿Se ve algo si está nublado?
        english: Can you see anything if it’s cloudy?
        responses:
          - target: Sí, con menos brillo.
            meaning: Yes, less brightly.
          - target: Sí, mientras sea de día.
            meaning: Yes, as long as it’s daylight.
      how-many-watchtowers-left:
        isSmallTalk: true
        target: ¿Cuántas torres miradores quedan en Cádiz?
        english: How many watchtowers are left in Cádiz?
        responses:
          - target: Más de ciento veinte.
            meaning: Over a hundred and twenty.
          - target: Muchas; cuéntelas desde arriba.
            meaning: Lots; count them from the top.
      image-live:
        isSmallTalk: true
        target: ¿La imagen es en directo?
        english: Is the image live?
        responses:
          - target: Sí, mire cómo vuelan las gaviotas.
            meaning: Yes, watch the gulls flying.
          - target: Sí, funciona solo con un espejo y lentes.
            meaning: Yes, it works with just a mirror and lenses.
  museo:
    name: Museo de Cádiz
    englishName: Museum of Cádiz
    scenario: museum
    position: [36.5351, -6.2962]
    matchRadiusM: 45
    note: >-
      The museum on Plaza de Mina covers three thousand years of the city. Upper floors sometimes close, so ask what you can see today.
    phrases:
      come-phoenician-sarcophagi:
        target: Vengo por los sarcófagos fenicios.
        english: I’ve come for the Phoenician sarcophagi.
        responses:
          - target: Están aquí abajo, los dos.
            meaning: They’re down here, both of them.
          - target: Primera sala a la derecha.
            meaning: First room on the right.
      tia-norica-puppets-show:
        target: ¿Están expuestos los títeres de la Tía Norica?
        english: Are the Tía Norica puppets on show?
        responses:
          - target: En la última planta, si está abierta.
            meaning: On the top floor, if it’s open.
          - target: Ahora están guardados.
            meaning: They’re in storage now.
      statue-trajan-come-baelo:
        isSmallTalk: true
        target: ¿La estatua de Trajano viene de Baelo Claudia?
        english: Does the statue of Trajan come from Baelo Claudia?
        responses:
          - target: Sí, de la playa de Bolonia.
            meaning: Yes, from Bolonia beach.
          - target: Sí, allí hay una copia.
            meaning: Yes, there’s a copy there.
      where-lady-cadiz-found:
        isSmallTalk: true
        target: ¿Dónde apareció la dama de Cádiz?
        english: Where was the Lady of Cádiz found?
        responses:
          - target: Bajo la casa de un arqueólogo.
            meaning: Under an archaeologist’s house.
          - target: En unas obras, en la parte nueva.
            meaning: On a building site in the new town.
  teatro-romano:
    name: Teatro Romano de Cádiz
    englishName: Roman Theatre of Cádiz
    kind: Ruins
    scenario: museum
    position: [36.5284, -6.2935]
    matchRadiusM: 40
    note: >-
      The theatre is half buried beneath the medieval Pópulo quarter. Ask for “la calle Mesón”, since the entrance is in that lane and not
      on the sea front. Start with the models in the visitor centre, and mind your footing in the vaulted gallery.
    phrases:
      theatre-entrance-calle-meson:
        target: ¿La entrada al teatro es por la calle Mesón?
        english: Is the theatre entrance in Calle Mesón?
        responses:
          - target: Sí, una puerta pequeña.
            meaning: Yes, a small door.
          - target: Sí, dentro del Pópulo.
            meaning: Yes, inside the Pópulo quarter.
      go-through-gallery-under:
        target: ¿Se pasa por la galería bajo las gradas?
        english: Do we go through the gallery under the seats?
        responses:
          - target: Sí, es lo primero.
            meaning: Yes, it comes first.
          - target: Sí, cuidado con el suelo.
            meaning: Yes, mind your footing.
      stage-still-under-houses:
        isSmallTalk: true
        target: ¿El escenario sigue bajo las casas?
        english: Is the stage still under the houses?
        responses:
          - target: Sí, casi entero.
            meaning: Yes, nearly all of it.
          - target: Sí, se ve un poco por unos pozos.
            meaning: Yes, you glimpse it through shafts.
      who-balbus:
        isSmallTalk: true
        target: ¿Quién era Balbo?
        english: Who was Balbus?
        responses:
          - target: El gaditano que lo mandó hacer.
            meaning: The local man who had it built.
          - target: Un rico de la Cádiz romana.
            meaning: A rich man of Roman Cádiz.
  santa-catalina:
    name: Castillo de Santa Catalina
    englishName: Santa Catalina Castle
    kind: Castle
    scenario: museum
    position: [36.5328, -6.3083]
    matchRadiusM: 90
    note: >-
      This star-shaped fort closes the north end of La Caleta beach. Greet the guard at the gate, and put a top on if you have come from the
      sand.
    phrases:
      exhibition-rooms:
        target: ¿Qué salas del castillo están abiertas hoy?
        english: Which of the castle’s rooms are open today?
        responses:
          - target: Las del patio. Hay una exposición de fotos.
            meaning: The ones on the courtyard. There’s a photo exhibition.
          - target: Hoy solo se puede ver la muralla.
            meaning: You can only see the ramparts today.
      summer-concerts-courtyard:
        target: ¿Hay conciertos de verano en el patio?
        english: Are there summer concerts in the courtyard?
        responses:
          - target: Sí, en julio y agosto.
            meaning: Yes, in July and August.
          - target: Coja un programa.
            meaning: Take a programme.
      see-star-shape-wall:
        isSmallTalk: true
        target: ¿Se ve la forma de estrella desde la muralla?
        english: Can you see the star shape from the wall?
        responses:
          - target: Las puntas, sí.
            meaning: The points, yes.
          - target: Mejor en la foto aérea.
            meaning: Better in the aerial photo.
      military-prison:
        isSmallTalk: true
        target: ¿Fue una prisión militar?
        english: Was it a military prison?
        responses:
          - target: Sí, hasta hace unas décadas.
            meaning: Yes, until a few decades ago.
          - target: Sí, las celdas son ahora talleres.
            meaning: Yes, the cells are workshops now.
      built-because-english-raid:
        isSmallTalk: true
        target: ¿Lo construyeron a raíz del ataque inglés?
        english: Was it built because of the English raid?
        responses:
          - target: Sí, justo después del saqueo.
            meaning: Yes, just after the sack.
          - target: Sí, pero ya no les guardamos rencor.
            meaning: Yes, but we hold no grudge now.
  oratorio:
    name: Oratorio de San Felipe Neri
    englishName: Oratory of San Felipe Neri
    kind: Church
    scenario: place_of_worship
    position: [36.5326, -6.2997]
    matchRadiusM: 30
    note: >-
      Spain’s first liberal constitution was debated in this oval church in 1812. Call it “La Pepa”, as locals do, and ask the attendant
      where the deputies sat. This is still a place of worship, so avoid visiting during Mass.
    phrases:
      visit-before-mass:
        target: ¿Da tiempo a ver el oratorio antes de la misa?
        english: Is there time to see the oratory before Mass?
        responses:
          - target: Sí, se ve en veinte minutos.
            meaning: Yes, it takes twenty minutes.
          - target: Ya no, que empieza enseguida.
            meaning: Not now, it’s about to start.
      cadiz-constitution-drawn-up:
        isSmallTalk: true
        target: ¿Aquí se redactó la Constitución de Cádiz?
        english: Was the Cádiz Constitution drawn up here?
        responses:
          - target: Sí, aquí se reunían las Cortes.
            meaning: Yes, the parliament met here.
          - target: Sí, con la ciudad sitiada.
            meaning: Yes, with the city under siege.
      why-called-la-pepa:
        isSmallTalk: true
        target: ¿Por qué la llaman la Pepa?
        english: Why is it called La Pepa?
        responses:
          - target: Se proclamó el día de San José.
            meaning: It was proclaimed on Saint Joseph’s Day.
          - target: A los José se les llama Pepe.
            meaning: Men named José are called Pepe.
      altar-painting-murillo:
        isSmallTalk: true
        target: ¿El cuadro del altar es de Murillo?
        english: Is the altar painting by Murillo?
        responses:
          - target: Sí, una Inmaculada.
            meaning: Yes, an Immaculate Conception.
          - target: Sí, de sus últimos años.
            meaning: Yes, from his last years.
      who-put-up-plaques:
        isSmallTalk: true
        target: ¿Quién puso las placas de fuera?
        english: Who put up the plaques outside?
        responses:
          - target: Ciudades de España y América.
            meaning: Cities in Spain and the Americas.
          - target: Las enviaron por el centenario.
            meaning: They were sent for the centenary.
  mercado-central:
    name: Mercado Central de Cádiz
    englishName: Cádiz Central Market
    scenario: market
    position: [36.5311, -6.2985]
    matchRadiusM: 55
    note: >-
      Locals call the market “la Plaza”. Fish fills the central hall, and food stalls under the colonnade serve lunch, which you carry to a
      shared table.
    phrases:
      hundred-grams-cadiz-cold:
        target: Cien gramos de chicharrones de Cádiz.
        english: A hundred grams of Cádiz cold pork belly.
        responses:
          - target: ¿Con limón y sal?
            meaning: With lemon and salt?
          - target: ¿En lonchas o de los fritos?
            meaning: Sliced, or the fried kind?
      tuna-traditional-traps:
        target: ¿Este atún es de almadraba?
        english: Is this tuna from the traditional traps?
        responses:
          - target: Sí, de Barbate.
            meaning: Yes, from Barbate.
          - target: Fresco, solo en primavera.
            meaning: Fresh, only in spring.
      piece-payoyo-goat-cheese:
        target: Un trozo de queso payoyo.
        english: A piece of payoyo goat’s cheese.
        responses:
          - target: ¿Con romero o en manteca?
            meaning: With rosemary, or cured in lard?
          - target: Es de la sierra, le va a gustar.
            meaning: It’s from the hills, you’ll like it.
      tiny-shrimps-alive:
        isSmallTalk: true
        target: ¿Los camarones están vivos?
        english: Are the tiny shrimps alive?
        responses:
          - target: Sí, mire cómo saltan.
            meaning: Yes, look at them jump.
          - target: Estos ya están cocidos.
            meaning: These are already cooked.
  casa-manteca:
    name: Taberna Casa Manteca
    scenario: tapas_bar
    position: [36.5301, -6.3034]
    matchRadiusM: 25
    note: >-
      This La Viña tavern is papered with bullfighting and flamenco pictures. Cold cuts arrive on waxed paper; call your order cheerfully
      and eat with your fingers.
    phrases:
      paper-sliced-pork-belly:
        target: Un papelito de chicharrones especiales.
        english: A portion of your special sliced pork belly.
        responses:
          - target: ¿Se los pongo con limón?
            meaning: Would you like lemon on it?
          - target: ¿Y un vinito?
            meaning: And a little wine?
      don-use-plates-here:
        isSmallTalk: true
        target: ¿Aquí no ponen platos?
        english: Don’t you use plates here?
        responses:
          - target: En papel, como toda la vida.
            meaning: On paper, as we always have.
          - target: Así no hay que fregar.
            meaning: It saves washing up.
      bullfighter-photos-owner:
        isSmallTalk: true
        target: ¿El torero de las fotos es el dueño?
        english: Is the bullfighter in the photos the owner?
        responses:
          - target: Es Pepe, el padre de los dueños.
            meaning: That’s Pepe, the owners’ father.
          - target: El fundador, de joven.
            meaning: The founder, as a young man.
      they-sing-round-here:
        isSmallTalk: true
        target: ¿Cantan por aquí en carnaval?
        english: Do they sing round here at carnival?
        responses:
          - target: En esta misma esquina.
            meaning: On this very corner.
          - target: Día y noche; no se cabe.
            meaning: Day and night; you can’t move.
  el-faro:
    name: El Faro de Cádiz
    scenario: restaurant
    position: [36.5289, -6.3043]
    matchRadiusM: 30
    note: >-
      The city’s classic fish restaurant has a formal dining room and a busy tapas bar. Book for the first, or arrive at opening time for
      the second.
    phrases:
      two-shrimp-fritters:
        target: Dos tortillitas de camarones.
        english: Two shrimp fritters.
        responses:
          - target: Marchando, se fríen al momento.
            meaning: Coming up, they’re fried to order.
          - target: Cómalas recién hechas.
            meaning: Eat them straight away.
      what-ortiguillas:
        target: ¿Qué son las ortiguillas?
        english: What are ortiguillas?
        responses:
          - target: Anémonas de mar fritas.
            meaning: Fried sea anemones.
          - target: Saben a puro mar.
            meaning: They taste of pure sea.
      bake-salt-marsh-bream:
        target: ¿Hacen la dorada de estero a la sal?
        english: Do you do the salt-marsh bream baked in salt?
        responses:
          - target: Sí, para dos personas.
            meaning: Yes, for two.
          - target: Sí, se la limpio en la mesa.
            meaning: Yes, I’ll fillet it at the table.
      dressed-potatoes-bar:
        target: Una tapa de papas aliñadas.
        english: A tapa of Cádiz potato salad.
        responses:
          - target: ¿Con melva por encima?
            meaning: With frigate tuna on top?
          - target: Se sirven templadas.
            meaning: They’re served just warm.
  las-flores:
    name: Freiduría Las Flores
    scenario: restaurant
    position: [36.5317, -6.2974]
    matchRadiusM: 25
    note: >-
      This fried-fish shop on the flower square sells by weight. Queue at the counter for a paper cone, or wait for a table and pay by the
      portion.
    phrases:
      quarter-kilo-marinated-dogfish:
        target: Un cuarto de cazón en adobo.
        english: A quarter kilo of marinated dogfish.
        responses:
          - target: ¿En cartucho?
            meaning: In a paper cone?
          - target: Está saliendo ahora mismo.
            meaning: It’s just coming out.
      mix-cuttlefish-baby-squid:
        target: ¿Me pone chocos y puntillitas en el mismo cartucho?
        english: Could I have cuttlefish and baby squid in the same cone?
        responses:
          - target: Sí, se pesa cada cosa.
            meaning: Yes, each is weighed separately.
          - target: Puntillitas ya no hay.
            meaning: There’s no baby squid left.
      round-things-roe:
        target: ¿Eso redondo son huevas?
        english: Are those round things roe?
        responses:
          - target: Sí, de merluza.
            meaning: Yes, hake roe.
          - target: No, son croquetas.
            meaning: No, they’re croquettes.
      sit-terrace-cone:
        target: ¿Puedo sentarme en la terraza con el cartucho?
        english: Can I sit on the terrace with my cone?
        responses:
          - target: Pregunte al camarero.
            meaning: Ask the waiter.
          - target: En mesa se pide de la carta.
            meaning: At tables you order from the menu.
  la-caleta:
    name: Playa de la Caleta
    englishName: La Caleta Beach
    scenario: beach
    position: [36.5305, -6.306]
    matchRadiusM: 220
    note: >-
      The old town’s small beach lies between two castles and belongs to the neighbourhood. Families settle in for the day, so ask before
      squeezing in.
    phrases:
      reach-san-sebastian-castle:
        target: ¿Se llega al castillo de San Sebastián con marea alta?
        english: Can you reach San Sebastián castle at high tide?
        responses:
          - target: Sí, por el camino de piedra.
            meaning: Yes, along the causeway.
          - target: Con temporal, ni lo intente.
            meaning: In a storm, don’t even try.
      wind-east-or-west:
        target: ¿Hoy sopla levante o poniente?
        english: Is the wind from the east or the west today?
        responses:
          - target: Levante, pero aquí se nota menos.
            meaning: East, but you feel it less here.
          - target: Poniente, refresca por la tarde.
            meaning: West, it turns cool in the evening.
      what-white-building-sand:
        isSmallTalk: true
        target: ¿Qué es el edificio blanco sobre la arena?
        english: What’s the white building on the sand?
        responses:
          - target: El antiguo balneario.
            meaning: The old bathing house.
          - target: Ahora es un centro de arqueología.
            meaning: It’s an archaeology centre now.
      james-bond-film-shot:
        isSmallTalk: true
        target: ¿Aquí rodaron la película de James Bond?
        english: Was the James Bond film shot here?
        responses:
          - target: Sí, hacía de La Habana.
            meaning: Yes, it stood in for Havana.
          - target: Sí, la escena de la playa se rodó aquí.
            meaning: Yes, the beach scene was shot here.
  station:
    name: Cádiz Station
    localName: Estación de Cádiz
    scenario: train_station
    position: [36.5283, -6.2877]
    matchRadiusM: 170
    note: >-
      The terminus is a short walk from the old town and the port. Local trains, the bay tram and Seville trains use different tickets, so
      name your destination.
    phrases:
      local-return-jerez:
        target: Un billete de Cercanías a Jerez, ida y vuelta.
        english: A return to Jerez on the local train.
        responses:
          - target: Tarda unos cuarenta y cinco minutos.
            meaning: It takes about forty-five minutes.
          - target: Guarde la tarjeta para recargarla.
            meaning: Keep the card to top it up.
      train-or-catamaran-better:
        target: ¿Al Puerto es mejor el tren o el catamarán?
        english: Is the train or the catamaran better for El Puerto?
        responses:
          - target: El barco es más bonito.
            meaning: The boat is prettier.
          - target: Con este viento, el tren.
            meaning: In this wind, the train.
      chiclana-tram-leave-platforms:
        target: ¿El tranvía de Chiclana sale de estas vías?
        english: Does the Chiclana tram leave from these platforms?
        responses:
          - target: Sí, de aquí mismo.
            meaning: Yes, from right here.
          - target: Algunos; en otros hay que cambiar.
            meaning: Some do; for others you change.
      night-trains-during-carnival:
        target: ¿Hay trenes de madrugada en carnaval?
        english: Are there night trains during carnival?
        responses:
          - target: Sí, ponen trenes especiales.
            meaning: Yes, they put on extra trains.
          - target: Sí, compre ya la vuelta.
            meaning: Yes, buy your return now.
