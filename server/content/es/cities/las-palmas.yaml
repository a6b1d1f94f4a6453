name: Las Palmas de Gran Canaria
countryCode: ES
position: [28.1235, -15.4363]
radiusKm: 24
venues:
  las-canteras:
    name: Playa de Las Canteras
    englishName: Las Canteras Beach
    scenario: beach
    position: [28.1405, -15.4365]
    matchRadiusM: 600
    note: >-
      A natural reef, “la Barra”, shelters most of this long city beach. Canarians say s for the Castilian “th”, and will understand you
      either way; the sun burns even under cloud.
    phrases:
      swim-out-reef:
        target: ¿Se puede nadar hasta la Barra?
        english: Can I swim out to the reef?
        responses:
          - target: Con marea baja, sí.
            meaning: At low tide, yes.
          - target: Sí, pero no la pise.
            meaning: Yes, but don’t walk on it.
      where-see-most-fish:
        target: ¿Dónde se ven más peces al bucear con tubo?
        english: Where do you see most fish when snorkelling?
        responses:
          - target: En Playa Chica.
            meaning: At Playa Chica.
          - target: Junto a las rocas, con el mar en calma.
            meaning: By the rocks, when the sea is calm.
      la-cicer-surfing-end:
        target: ¿La zona de surf es la Cícer?
        english: Is La Cícer the surfing end?
        responses:
          - target: Sí, hacia el auditorio.
            meaning: Yes, towards the auditorium.
          - target: Sí, allí hay más corriente.
            meaning: Yes, the current is stronger there.
      summer-cloud-lift-today:
        target: ¿Se quitará hoy la panza de burro?
        english: Will the summer cloud lift today?
        responses:
          - target: A lo mejor por la tarde.
            meaning: Maybe this afternoon.
          - target: Si quiere sol, vaya al sur.
            meaning: If you want sun, go south.
  casa-de-colon:
    name: Casa de Colón
    englishName: Columbus House
    scenario: museum
    position: [28.1015, -15.4141]
    matchRadiusM: 35
    note: >-
      The governors’ house in Vegueta tells of Columbus’s stops in the islands. Greet the desk, and keep your fingers away from the
      courtyard macaws.
    phrases:
      where-cabin-nina:
        target: ¿Dónde está el camarote de la Niña?
        english: Where is the cabin of the Niña?
        responses:
          - target: En la primera sala.
            meaning: In the first room.
          - target: Aquí al lado, a tamaño real.
            meaning: Just here, at full size.
      what-crypt:
        target: ¿Qué hay en la cripta?
        english: What’s in the crypt?
        responses:
          - target: Piezas de la América antigua.
            meaning: Pieces from ancient America.
          - target: Cerámica de Ecuador y México.
            meaning: Pottery from Ecuador and Mexico.
      columbus-ever-house:
        isSmallTalk: true
        target: ¿Estuvo Colón en esta casa?
        english: Was Columbus ever in this house?
        responses:
          - target: Se cree que vino a pedir ayuda.
            meaning: He’s thought to have come for help.
          - target: Paró en la isla a reparar la Pinta.
            meaning: He stopped on the island to repair the Pinta.
      courtyard-parrots-bite:
        isSmallTalk: true
        target: ¿Los loros del patio muerden?
        english: Do the courtyard parrots bite?
        responses:
          - target: Sí, no los toque.
            meaning: Yes, don’t touch them.
          - target: Si acerca el dedo, sí.
            meaning: If you put a finger near, yes.
  catedral:
    name: Catedral de Santa Ana
    englishName: Las Palmas Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [28.1007, -15.4147]
    matchRadiusM: 50
    note: >-
      Sightseers enter through the sacred art museum in Calle Espíritu Santo, so ask for “el Patio de los Naranjos” if the main doors are
      shut. For the view, go to the tower’s own door on the square, where there is a lift.
    phrases:
      way-through-sacred-art:
        target: ¿Se entra por el museo de arte sacro?
        english: Is the way in through the sacred art museum?
        responses:
          - target: Sí, por la calle Espíritu Santo.
            meaning: Yes, in Calle Espíritu Santo.
          - target: Sí, la puerta grande es para misa.
            meaning: Yes, the main door is for Mass.
      lift-go-top-tower:
        target: ¿El ascensor llega hasta lo alto de la torre?
        english: Does the lift go to the top of the tower?
        responses:
          - target: Hasta la terraza; luego hay escalones.
            meaning: To the terrace; then there are steps.
          - target: Casi, queda un tramo a pie.
            meaning: Nearly, there’s one flight on foot.
      what-dogs-square-mean:
        isSmallTalk: true
        target: ¿Qué significan los perros de la plaza?
        english: What do the dogs in the square mean?
        responses:
          - target: Son el símbolo de la isla.
            meaning: They’re the symbol of the island.
          - target: Dicen que el nombre de Canarias viene de los perros.
            meaning: They say the Canaries are named after dogs.
      dark-stone-volcanic:
        isSmallTalk: true
        target: ¿La piedra oscura es volcánica?
        english: Is the dark stone volcanic?
        responses:
          - target: Sí, de canteras de la isla.
            meaning: Yes, from island quarries.
          - target: Sí, y las columnas parecen palmeras.
            meaning: Yes, and the columns look like palms.
  museo-canario:
    name: El Museo Canario
    englishName: Canarian Museum
    scenario: museum
    position: [28.0995, -15.4155]
    matchRadiusM: 35
    note: >-
      This museum is devoted to the island’s people before the Spanish conquest. It displays human remains, so behave quietly and ask before
      taking children in.
    phrases:
      which-room-mummies:
        target: ¿En qué sala están las momias?
        english: Which room are the mummies in?
        responses:
          - target: Arriba, con los cráneos.
            meaning: Upstairs, with the skulls.
          - target: Al final; puede impresionar a los niños.
            meaning: At the end; it may upset children.
      looking-tara-idol:
        target: Busco el ídolo de Tara.
        english: I’m looking for the Tara idol.
        responses:
          - target: En la sala de la religión.
            meaning: In the room on religion.
          - target: Es una figura roja de barro.
            meaning: It’s a red clay figure.
      children-and-mummies:
        target: Vamos con niños. ¿Podemos evitar la sala de las momias?
        english: We have children with us. Can we avoid the mummy room?
        responses:
          - target: Sí, les marco en el plano cuál es.
            meaning: Yes, I’ll mark which one it is on the plan.
          - target: Pueden esperar fuera mientras entra usted.
            meaning: They can wait outside while you go in.
      what-clay-stamps:
        isSmallTalk: true
        target: ¿Para qué servían las pintaderas?
        english: What were the clay stamps for?
        responses:
          - target: Quizá para marcar los graneros.
            meaning: Perhaps for marking grain stores.
          - target: No se sabe seguro.
            meaning: Nobody is sure.
      gran-canaria-people-guanches:
        isSmallTalk: true
        target: ¿Los de Gran Canaria también eran guanches?
        english: Were Gran Canaria’s people Guanches too?
        responses:
          - target: Aquí decimos antiguos canarios.
            meaning: Here we say ancient Canarians.
          - target: Guanches eran los de Tenerife.
            meaning: The Guanches were Tenerife’s people.
  perez-galdos:
    name: Casa-Museo Pérez Galdós
    englishName: Pérez Galdós House Museum
    kind: Historic House
    scenario: museum
    position: [28.104, -15.4159]
    matchRadiusM: 30
    note: >-
      The novelist was born in this Triana house in 1843. Rooms may be shown with a guide, so ask when the next visit starts.
    phrases:
      next-visit-galdos-house:
        target: ¿Cuándo puedo entrar a ver la casa de Galdós?
        english: When can I go in to see Galdós’s house?
        responses:
          - target: Con el próximo grupo.
            meaning: With the next group.
          - target: Ahora mismo, si quiere.
            meaning: Right now, if you like.
      which-his-novels-should:
        target: ¿Con qué novela suya empiezo?
        english: Which of his novels should I start with?
        responses:
          - target: Con Trafalgar, que es corta.
            meaning: Trafalgar, as it’s short.
          - target: Con Fortunata y Jacinta, si tiene tiempo.
            meaning: Fortunata and Jacinta, if you have time.
      galdos-born-room:
        isSmallTalk: true
        target: ¿Galdós nació en esta habitación?
        english: Was Galdós born in this room?
        responses:
          - target: Sí, y esa es su cuna.
            meaning: Yes, and that’s his cradle.
          - target: En la de al lado.
            meaning: In the one next door.
      he-design-furniture-himself:
        isSmallTalk: true
        target: ¿Diseñó él estos muebles?
        english: Did he design this furniture himself?
        responses:
          - target: Varios, para su casa de Santander.
            meaning: Several pieces, for his Santander house.
          - target: Sí, dibujaba muy bien.
            meaning: Yes, he drew very well.
      sorolla-portrait:
        isSmallTalk: true
        target: ¿Ese es el retrato de Sorolla?
        english: Is that the Sorolla portrait?
        responses:
          - target: Sí, el del billete de mil pesetas.
            meaning: Yes, the one on the thousand-peseta note.
          - target: Sí, el original.
            meaning: Yes, the original.
  poema-del-mar:
    name: Poema del Mar
    kind: Aquarium
    scenario: attraction
    position: [28.1442, -15.4282]
    matchRadiusM: 75
    note: >-
      The aquarium stands beside the cruise quay and runs one way, from jungle to deep sea. Tell the desk if you have a ship to catch.
    phrases:
      time-see-before-cruise:
        target: ¿Da tiempo a ver el acuario antes de que salga el crucero?
        english: Is there time to see the aquarium before my cruise leaves?
        responses:
          - target: Con dos horas tiene bastante.
            meaning: Two hours is enough.
          - target: El muelle está a cinco minutos.
            meaning: The quay is five minutes away.
      huge-curved-window-end:
        target: ¿El ventanal curvo está al final?
        english: Is the huge curved window at the end?
        responses:
          - target: Sí, en la zona del mar profundo.
            meaning: Yes, in the deep sea zone.
          - target: Sí, deje tiempo para verlo.
            meaning: Yes, leave time to see it.
      joint-ticket-loro-parque:
        target: ¿Hay entrada conjunta con Loro Parque?
        english: Is there a joint ticket with Loro Parque?
        responses:
          - target: Sí, pero está en Tenerife.
            meaning: Yes, but that’s on Tenerife.
          - target: Mire las condiciones aquí.
            meaning: See the conditions here.
      species-canary-waters:
        isSmallTalk: true
        target: ¿Hay especies de aguas canarias?
        english: Are there species from Canary waters?
        responses:
          - target: Sí, busque las viejas, de colores.
            meaning: Yes, look for the colourful parrotfish.
          - target: Sí, están señaladas.
            meaning: Yes, they’re marked.
  jardin-canario:
    name: Jardín Botánico Canario Viera y Clavijo
    englishName: Canarian Botanical Garden
    kind: Garden
    scenario: outdoor_sight
    position: [28.065, -15.462]
    matchRadiusM: 350
    note: >-
      The garden climbs a ravine at Tafira, with one gate at the top and one at the bottom. Ask for the level paths if steps are difficult,
      and take no cuttings.
    phrases:
      reach-cacti-without-steps:
        target: ¿Se llega a los cactus sin escaleras?
        english: Can I reach the cacti without steps?
        responses:
          - target: Sí, desde la entrada de abajo.
            meaning: Yes, from the lower entrance.
          - target: Desde aquí arriba, no.
            meaning: Not from up here.
      where-dragon-trees:
        target: ¿Dónde están los dragos?
        english: Where are the dragon trees?
        responses:
          - target: En la ladera, subiendo.
            meaning: On the slope, going up.
          - target: Siga el camino de piedra.
            meaning: Follow the stone path.
      where-bus-back-stop:
        target: ¿Dónde para la guagua para volver?
        english: Where does the bus back stop?
        responses:
          - target: Arriba, en la carretera.
            meaning: At the top, on the main road.
          - target: Abajo pasan muy pocas.
            meaning: Very few come by the bottom.
      what-laurisilva:
        isSmallTalk: true
        target: ¿Qué es la laurisilva?
        english: What is laurisilva?
        responses:
          - target: El bosque antiguo de las islas.
            meaning: The islands’ ancient laurel forest.
          - target: Esa zona húmeda y con sombra.
            meaning: That damp, shady area.
  mercado-vegueta:
    name: Mercado de Vegueta
    englishName: Vegueta Market
    scenario: market
    position: [28.103, -15.4133]
    matchRadiusM: 45
    note: >-
      The city’s oldest market is piled with island fruit. Potatoes are “papas” here, and being called “mi niño” or “mi niña” is ordinary
      friendliness.
    phrases:
      kilo-potatoes-wrinkling:
        target: Un kilo de papas para arrugar.
        english: A kilo of potatoes for making “papas arrugadas”.
        responses:
          - target: Estas pequeñas, mi niño.
            meaning: These small ones, my dear.
          - target: Guíselas con piel y mucha sal.
            meaning: Boil them in their skins with plenty of salt.
      guia-thistle-flower-cheese:
        target: ¿Tiene queso de flor de Guía?
        english: Do you have Guía thistle-flower cheese?
        responses:
          - target: Sí, es un poco amargo.
            meaning: Yes, it’s slightly bitter.
          - target: Solo de media flor.
            meaning: Only the half-flower kind.
      how-peel-prickly-pear:
        target: ¿Cómo se pela un tuno?
        english: How do you peel a prickly pear?
        responses:
          - target: No lo toque, yo se lo pelo.
            meaning: Don’t touch it, I’ll peel it.
          - target: Con cuchillo y tenedor, que pincha.
            meaning: With a knife and fork, it’s prickly.
      teror-chorizo-spreading:
        target: ¿El chorizo de Teror se unta?
        english: Is Teror chorizo for spreading?
        responses:
          - target: Sí, en pan.
            meaning: Yes, on bread.
          - target: Sí, y lleva mucho ajo.
            meaning: Yes, and it’s very garlicky.
  santa-catalina:
    name: Hotel Santa Catalina
    scenario: hotel
    position: [28.1213, -15.4283]
    matchRadiusM: 70
    note: >-
      British investors opened this hotel in Doramas park in 1890. Visitors are welcome in the bars; it is not near Parque Santa Catalina,
      so say “el hotel” to a taxi driver.
    phrases:
      arucas-rum-bar-murals:
        target: Un ron de Arucas en el bar de los murales.
        english: An Arucas rum in the bar with the murals.
        responses:
          - target: ¿Añejo o ron miel?
            meaning: Aged, or honey rum?
          - target: Enseguida, tome asiento.
            meaning: Right away, take a seat.
      pueblo-canario-park:
        target: ¿El Pueblo Canario está en este parque?
        english: Is the Pueblo Canario in this park?
        responses:
          - target: Sí, saliendo a la derecha.
            meaning: Yes, to the right as you leave.
          - target: Sí, a veces hay bailes típicos.
            meaning: Yes, there’s sometimes folk dancing.
      agatha-christie-stay-here:
        isSmallTalk: true
        target: ¿Se alojó aquí Agatha Christie?
        english: Did Agatha Christie stay here?
        responses:
          - target: Eso se cuenta, y Churchill pasó también.
            meaning: So it’s said, and Churchill came too.
          - target: Estuvo en la isla, desde luego.
            meaning: She was certainly on the island.
      balconies-canarian-woodwork:
        isSmallTalk: true
        target: ¿Los balcones de madera son típicos de Canarias?
        english: Are the wooden balconies typical of the Canaries?
        responses:
          - target: Sí, de estilo tradicional.
            meaning: Yes, in the traditional style.
          - target: Sí, verá muchos en Vegueta.
            meaning: Yes, you’ll see lots in Vegueta.
  san-telmo:
    name: Estación de Guaguas de San Telmo
    englishName: San Telmo Bus Station
    scenario: metro_bus
    position: [28.109, -15.4158]
    matchRadiusM: 90
    note: >-
      A bus is a “guagua” in the Canaries, said “GWAH-gwah”. Blue ones cross the island and yellow ones serve the city, with separate
      tickets.
    phrases:
      which-bus-goes-direct:
        target: ¿Qué guagua va directa a Maspalomas?
        english: Which bus goes direct to Maspalomas?
        responses:
          - target: La treinta o la cincuenta.
            meaning: The thirty or the fifty.
          - target: Mire que ponga faro.
            meaning: Check that it says Faro.
      how-get-up-tejeda:
        target: ¿Cómo subo a Tejeda y al Roque Nublo?
        english: How do I get up to Tejeda and Roque Nublo?
        responses:
          - target: Cambiando en San Mateo.
            meaning: By changing at San Mateo.
          - target: Hay pocas; salga temprano.
            meaning: There are few; leave early.
      yellow-bus-pass-valid:
        target: ¿El bono de las guaguas amarillas vale en las azules?
        english: Is the yellow-bus pass valid on the blue ones?
        responses:
          - target: No, son empresas distintas.
            meaning: No, they’re different companies.
          - target: No, pague al chófer.
            meaning: No, pay the driver.
      going-teror-market:
        target: Voy al mercadillo de Teror.
        english: I’m going to the Teror market.
        responses:
          - target: Es los domingos; salen de ese andén.
            meaning: It’s on Sundays; they leave from that bay.
          - target: La próxima sale a y media.
            meaning: The next leaves at half past.
  airport:
    name: Gran Canaria Airport
    localName: Aeropuerto de Gran Canaria
    scenario: airport
    position: [27.9375, -15.3895]
    matchRadiusM: 1500
    note: >-
      The airport at Gando lies between the capital and the southern resorts. Ask for the “guagua”, the bus, and name your resort, as routes
      go both north and south. Set your watch an hour behind mainland Spain, and check the islands’ customs allowances before you shop.
    phrases:
      bus-going-south-or:
        target: ¿Esta guagua va al sur o a Las Palmas?
        english: Is this bus going south or to Las Palmas?
        responses:
          - target: Al sur, a Playa del Inglés.
            meaning: South, to Playa del Inglés.
          - target: A Las Palmas, es la sesenta.
            meaning: To Las Palmas, it’s the sixty.
      where-board-other-islands:
        target: ¿Dónde se embarca para las otras islas?
        english: Where do I board for the other islands?
        responses:
          - target: En un extremo de la terminal.
            meaning: At one end of the terminal.
          - target: Siga los carteles de vuelos entre islas.
            meaning: Follow the inter-island signs.
      delays-because-desert-dust:
        target: ¿Hay retrasos por la calima?
        english: Are there delays because of the desert dust?
        responses:
          - target: Alguno, se ve muy poco.
            meaning: A few, visibility is very poor.
          - target: De momento se vuela con normalidad.
            meaning: Flights are normal so far.
      how-much-rum-take:
        target: ¿Cuánto ron puedo sacar de Canarias?
        english: How much rum can I take out of the Canaries?
        responses:
          - target: Depende de adónde vuele.
            meaning: It depends where you’re flying.
          - target: Mire el límite de su país.
            meaning: Check your country’s allowance.
