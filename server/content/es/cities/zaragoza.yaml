name: Zaragoza
countryCode: ES
position: [41.6488, -0.8891]
radiusKm: 13
venues:
  pilar:
    name: Basílica del Pilar
    englishName: Basilica of Our Lady of the Pillar
    kind: Basilica
    scenario: place_of_worship
    position: [41.6569, -0.8785]
    matchRadiusM: 85
    note: >-
      This is one of Spain’s great shrines, with worship going on all day. Keep silent near the Holy Chapel and queue behind it to touch the
      pillar.
    phrases:
      where-get-tower-lift:
        target: ¿Por dónde se coge el ascensor de la torre?
        english: Where do I get the tower lift?
        responses:
          - target: Por fuera, del lado del Ebro.
            meaning: Outside, on the Ebro side.
          - target: En la esquina; se paga allí.
            meaning: At the corner; you pay there.
      where-people-kiss-pillar:
        target: ¿Dónde se besa el pilar?
        english: Where do people kiss the pillar?
        responses:
          - target: Detrás de la Santa Capilla.
            meaning: Behind the Holy Chapel.
          - target: Donde ve esa fila.
            meaning: Where you see that line.
      ribbon-cut-virgin-height:
        target: Quería una cinta de la medida de la Virgen.
        english: I’d like a ribbon cut to the Virgin’s height.
        responses:
          - target: ¿De qué color la quiere?
            meaning: What colour would you like?
          - target: En la tienda, junto a la puerta.
            meaning: In the shop by the door.
      which-dome-goya-paint:
        isSmallTalk: true
        target: ¿Qué cúpula pintó Goya?
        english: Which dome did Goya paint?
        responses:
          - target: Una de la nave del río.
            meaning: One in the aisle on the river side.
          - target: Esa, y la bóveda del coro pequeño.
            meaning: That one, and the vault of the little choir.
      bombs-real:
        isSmallTalk: true
        target: ¿Esas bombas son de verdad?
        english: Are those bombs real?
        responses:
          - target: Sí, cayeron y no explotaron.
            meaning: Yes, they fell and didn’t explode.
          - target: Sí, de la guerra civil.
            meaning: Yes, from the Civil War.
  la-seo:
    name: La Seo
    localName: Catedral del Salvador
    englishName: Cathedral of the Saviour
    kind: Cathedral
    scenario: place_of_worship
    position: [41.6546, -0.8757]
    matchRadiusM: 60
    note: >-
      Zaragoza’s other cathedral stands at the end of the same square. It has a ticket desk, and you should ask about its tapestry museum as
      you pay.
    phrases:
      tapestry-museum-included:
        target: ¿Entra el museo de tapices?
        english: Is the tapestry museum included?
        responses:
          - target: Sí, se sube desde dentro.
            meaning: Yes, you go up from inside.
          - target: Sí, pero cierra antes.
            meaning: Yes, but it closes earlier.
      where-tiled-mudejar-wall:
        target: ¿Dónde está el muro mudéjar de azulejos?
        english: Where is the tiled Mudéjar wall?
        responses:
          - target: Por fuera, a la izquierda.
            meaning: Outside, on the left.
          - target: Salga y doble la esquina.
            meaning: Go out and turn the corner.
      why-zaragoza-two-cathedrals:
        isSmallTalk: true
        target: ¿Por qué tiene Zaragoza dos catedrales?
        english: Why does Zaragoza have two cathedrals?
        responses:
          - target: Eran rivales y el papa les dio el mismo rango.
            meaning: They were rivals, and the Pope gave them equal rank.
          - target: Es una larga historia; esta fue la primera.
            meaning: It’s a long story; this one was the first.
      kings-aragon-crowned-here:
        isSmallTalk: true
        target: ¿Coronaban aquí a los reyes de Aragón?
        english: Were the kings of Aragon crowned here?
        responses:
          - target: Sí, ante este altar.
            meaning: Yes, before this altar.
          - target: Sí, y venían desde la Aljafería.
            meaning: Yes, and they came from the Aljafería.
  aljaferia:
    name: Palacio de la Aljafería
    englishName: Aljafería Palace
    kind: Palace
    scenario: museum
    position: [41.6565, -0.897]
    matchRadiusM: 100
    note: >-
      This Moorish palace also houses the parliament of Aragon. Book ahead, expect a security check and ask whether a sitting affects the
      visit.
    phrases:
      parliament-sitting-today:
        target: ¿Hay pleno hoy en las Cortes?
        english: Is the parliament sitting today?
        responses:
          - target: Sí, así que algunas zonas no se visitan.
            meaning: Yes, so some areas are closed to visitors.
          - target: No, puede ver el hemiciclo.
            meaning: No, you can see the chamber.
      where-muslim-prayer-room:
        target: ¿Dónde está el oratorio musulmán?
        english: Where is the Muslim prayer room?
        responses:
          - target: Junto al patio de Santa Isabel.
            meaning: Off the Santa Isabel courtyard.
          - target: Tras ese arco pequeño.
            meaning: Through that small arch.
      tower-verdi-opera:
        isSmallTalk: true
        target: ¿Esta es la torre de la ópera de Verdi?
        english: Is this the tower in Verdi’s opera?
        responses:
          - target: Sí, la del Trovador.
            meaning: Yes, the Troubadour’s Tower.
          - target: Es la cuadrada, la más antigua.
            meaning: It’s the square one, the oldest.
      throne-room-ceiling-gold:
        isSmallTalk: true
        target: ¿El techo del salón del trono es de oro?
        english: Is the throne room ceiling gold?
        responses:
          - target: Es madera dorada.
            meaning: It’s gilded wood.
          - target: Dorado, con piñas colgando.
            meaning: Gilded, with hanging pine cones.
  teatro-caesaraugusta:
    name: Museo del Teatro de Caesaraugusta
    englishName: Roman Theatre Museum
    kind: Ruins
    scenario: museum
    position: [41.6521, -0.8774]
    matchRadiusM: 55
    note: >-
      The Roman theatre is the largest of four sites on the Caesaraugusta route. Ask for the joint ticket, and check the midday closing
      before planning the others.
    phrases:
      pass-four-roman-museums:
        target: El bono de los cuatro museos romanos.
        english: The pass for the four Roman museums.
        responses:
          - target: Teatro, foro, termas y puerto.
            meaning: Theatre, forum, baths and port.
          - target: No hace falta verlos el mismo día.
            meaning: You needn’t see them on the same day.
      walk-stage:
        target: ¿Se puede pisar el escenario?
        english: Can you walk on the stage?
        responses:
          - target: Por una tarima, sí.
            meaning: On a platform, yes.
          - target: Sí, siga la pasarela.
            meaning: Yes, follow the walkway.
      how-many-people-theatre:
        isSmallTalk: true
        target: ¿Cuánta gente cabía en el teatro?
        english: How many people did the theatre hold?
        responses:
          - target: Unas seis mil personas.
            meaning: About six thousand.
          - target: Era de los mayores de Hispania.
            meaning: It was among the largest in Roman Spain.
      name-zaragoza-come-caesar:
        isSmallTalk: true
        target: ¿El nombre de Zaragoza viene de César Augusto?
        english: Does the name Zaragoza come from Caesar Augustus?
        responses:
          - target: Sí, pasando por el árabe.
            meaning: Yes, by way of Arabic.
          - target: Sí, él fundó la colonia.
            meaning: Yes, he founded the colony.
  foro:
    name: Museo del Foro de Caesaraugusta
    englishName: Roman Forum Museum
    kind: Ruins
    scenario: museum
    position: [41.6551, -0.8763]
    matchRadiusM: 30
    note: >-
      The Roman forum lies under the square in front of La Seo. The entrance is the translucent stone cube; ask for the film in English.
    phrases:
      cube-way-down-forum:
        target: ¿Se baja al foro por este cubo?
        english: Is this cube the way down to the forum?
        responses:
          - target: Sí, está todo bajo la plaza.
            meaning: Yes, it’s all beneath the square.
          - target: Sí, por aquí mismo.
            meaning: Yes, right here.
      go-into-roman-sewer:
        target: ¿Se puede entrar en la cloaca romana?
        english: Can you go into the Roman sewer?
        responses:
          - target: Sí, un tramo, de pie.
            meaning: Yes, one stretch, standing up.
          - target: Sí, y ya no huele.
            meaning: Yes, and it doesn’t smell now.
      how-get-river-port:
        target: ¿Cómo se llega al museo del puerto fluvial?
        english: How do I get to the river port museum?
        responses:
          - target: Detrás de la Seo, a dos minutos.
            meaning: Behind La Seo, two minutes away.
          - target: Vaya hacia el río y gire a la derecha.
            meaning: Head for the river and turn right.
      walls-shops:
        isSmallTalk: true
        target: ¿Esos muros son restos de tiendas?
        english: Are those walls the remains of shops?
        responses:
          - target: Sí, del mercado.
            meaning: Yes, in the market.
          - target: Sí, de tiempos de Augusto.
            meaning: Yes, from the time of Augustus.
  gargallo:
    name: Museo Pablo Gargallo
    englishName: Pablo Gargallo Museum
    scenario: museum
    position: [41.6549, -0.8826]
    matchRadiusM: 35
    note: >-
      A Renaissance mansion on Plaza de San Felipe shows this Aragonese sculptor’s work. Ask for “El Profeta”, his best-known figure, and
      walk right round it, as the hollows change with each step. The thin metal masks are fragile, so hold bags close.
    phrases:
      where-great-prophet:
        target: ¿Dónde está el Gran profeta?
        english: Where is the Great Prophet?
        responses:
          - target: En el patio.
            meaning: In the courtyard.
          - target: Lo verá al entrar, con el brazo en alto.
            meaning: You’ll see him as you enter, arm raised.
      portrait-greta-garbo:
        target: ¿Tienen el retrato de Greta Garbo?
        english: Do you have the portrait of Greta Garbo?
        responses:
          - target: Mire entre las obras de metal.
            meaning: Look among the metal pieces.
          - target: Están las plantillas de cartón.
            meaning: We have the cardboard templates.
      upper-floors:
        target: ¿Se puede subir en ascensor a las salas de arriba?
        english: Can I take a lift to the upstairs rooms?
        responses:
          - target: Sí, está pasando el patio.
            meaning: Yes, it’s past the courtyard.
          - target: Sí, pero deje antes la mochila aquí.
            meaning: Yes, but leave your rucksack here first.
      horses-door-his:
        isSmallTalk: true
        target: ¿Los caballos de la puerta son suyos?
        english: Are the horses at the door his?
        responses:
          - target: Sí, los hizo para un estadio.
            meaning: Yes, he made them for a stadium.
          - target: Sí, son el saludo olímpico.
            meaning: Yes, they’re the Olympic Salute.
      what-seated-boy-square:
        isSmallTalk: true
        target: ¿Qué mira el chico sentado en la plaza?
        english: What is the seated boy in the square looking at?
        responses:
          - target: Una torre inclinada que derribaron.
            meaning: A leaning tower that was pulled down.
          - target: El hueco de la Torre Nueva.
            meaning: The gap where the Torre Nueva stood.
  acuario:
    name: Acuario de Zaragoza
    englishName: Zaragoza Aquarium
    kind: Aquarium
    scenario: attraction
    position: [41.6693, -0.8987]
    matchRadiusM: 70
    note: >-
      This freshwater aquarium was built for the 2008 Expo and follows five great rivers. It is warm and humid inside, so ask where to leave
      coats.
    phrases:
      when-otters-awake:
        target: ¿Cuándo están despiertas las nutrias?
        english: When are the otters awake?
        responses:
          - target: A la hora de la comida.
            meaning: At feeding time.
          - target: Vuelva a pasar dentro de un rato.
            meaning: Come by again in a while.
      crocodiles-nile-section:
        target: ¿Los cocodrilos están en el Nilo?
        english: Are the crocodiles in the Nile section?
        responses:
          - target: Sí, al principio.
            meaning: Yes, at the start.
          - target: Sí, aunque casi no se mueven.
            meaning: Yes, though they hardly move.
      they-all-river-fish:
        isSmallTalk: true
        target: ¿Son todos peces de río?
        english: Are they all river fish?
        responses:
          - target: Casi todos, de cinco ríos.
            meaning: Nearly all, from five rivers.
          - target: Sí, aquí no hay tiburones.
            meaning: Yes, there are no sharks here.
      which-biggest-amazon-fish:
        isSmallTalk: true
        target: ¿Cuál es el pez más grande del Amazonas?
        english: Which is the biggest Amazon fish?
        responses:
          - target: El arapaima, en el tanque central.
            meaning: The arapaima, in the central tank.
          - target: Ese de dos metros.
            meaning: That two-metre one.
  mercado-central:
    name: Mercado Central de Zaragoza
    englishName: Zaragoza Central Market
    scenario: market
    position: [41.6563, -0.8829]
    matchRadiusM: 65
    note: >-
      The restored iron market stands by the Roman walls and the tram stop. Ask “¿Quién da la vez?” to find your turn, and look for
      “ternasco”, Aragon’s young lamb. Being called “maño” or “maña” is plain friendliness.
    phrases:
      young-aragon-lamb-chops:
        target: Unas costillas de ternasco de Aragón.
        english: Some young Aragon lamb chops.
        responses:
          - target: ¿Para la brasa?
            meaning: For the barbecue?
          - target: ¿Medio kilo le va bien?
            meaning: Will half a kilo do?
      how-prepare-borage:
        target: ¿Cómo se limpia la borraja?
        english: How do you prepare borage?
        responses:
          - target: Se le quitan los hilos.
            meaning: You strip off the strings.
          - target: Llévese esta, que ya está limpia.
            meaning: Take this, it’s ready cleaned.
      calanda-peaches-yet:
        target: ¿Ya hay melocotón de Calanda?
        english: Are Calanda peaches in yet?
        responses:
          - target: A partir de septiembre.
            meaning: From September.
          - target: Sí, los de la etiqueta negra.
            meaning: Yes, the ones with the black label.
      graus-sausage:
        target: Una longaniza de Graus.
        english: A Graus sausage.
        responses:
          - target: ¿Fresca o seca?
            meaning: Fresh or cured?
          - target: La tengo también con trufa.
            meaning: I have it with truffle too.
  fantoba:
    name: Pastelería Fantoba
    scenario: bakery
    position: [41.6532, -0.8781]
    matchRadiusM: 25
    note: >-
      This confectioner opened in 1856 and keeps its Egyptian-style woodwork. Greet the assistant, and buy something small if you want to
      photograph the shop.
    phrases:
      box-chocolate-coated-candied:
        target: Una caja de frutas de Aragón.
        english: A box of chocolate-coated candied fruits.
        responses:
          - target: ¿De cuarto o de medio kilo?
            meaning: A quarter or half a kilo?
          - target: Van surtidas.
            meaning: They’re assorted.
      almond-brittle-very-hard:
        target: ¿El guirlache es muy duro?
        english: Is the almond brittle very hard?
        responses:
          - target: Bastante, cuidado con los dientes.
            meaning: Fairly, mind your teeth.
          - target: Pruebe el de barrita fina.
            meaning: Try the thin stick.
      what-maraschino-cherries:
        target: ¿Qué son las guindas al marrasquino?
        english: What are the maraschino cherries?
        responses:
          - target: Bombones con guinda y licor.
            meaning: Chocolates with a cherry and liqueur.
          - target: Cómalas enteras, que gotean.
            meaning: Eat them whole, they drip.
      egyptian-decoration-original:
        isSmallTalk: true
        target: ¿La decoración egipcia es la original?
        english: Is the Egyptian decoration original?
        responses:
          - target: Sí, del siglo diecinueve.
            meaning: Yes, nineteenth-century.
          - target: Sí, mire también el techo.
            meaning: Yes, look at the ceiling too.
  almau:
    name: Bodegas Almau
    scenario: tapas_bar
    position: [41.6532, -0.8799]
    matchRadiusM: 25
    note: >-
      This wine shop and bar has stood in the lanes of El Tubo since 1870. Order at the counter, then carry your glass to the yard outside.
    phrases:
      special-house-anchovies:
        target: Una de las anchoas especiales de la casa.
        english: One of your special house anchovies.
        responses:
          - target: ¿Se atreve con la de chocolate?
            meaning: Dare you try the chocolate one?
          - target: Le pongo la de vinagre.
            meaning: I’ll give you the pickled one.
      garnacha-campo-de-borja:
        target: Una garnacha del Campo de Borja.
        english: A Garnacha from Campo de Borja.
        responses:
          - target: Esta es de viñas viejas.
            meaning: This one’s from old vines.
          - target: Tengo abierta una de Cariñena.
            meaning: I have a Cariñena open.
      sell-bottle-tried:
        target: ¿Me vende una botella del vino que hemos probado?
        english: Can I buy a bottle of the wine we tried?
        responses:
          - target: Sí, a precio de tienda.
            meaning: Yes, at the shop price.
          - target: Voy a ver si me queda.
            meaning: I’ll see if I have any left.
      all-lanes-el-tubo:
        isSmallTalk: true
        target: ¿Todas estas calles son el Tubo?
        english: Are all these lanes El Tubo?
        responses:
          - target: Sí, estas cuatro o cinco.
            meaning: Yes, these four or five.
          - target: Sí, está usted en pleno Tubo.
            meaning: Yes, you’re right in the middle of it.
  casa-lac:
    name: Casa Lac
    scenario: restaurant
    position: [41.6527, -0.8801]
    matchRadiusM: 25
    note: >-
      Licensed in 1825, Casa Lac is now known for Ebro valley vegetables. Ask for the upstairs salon, and say so if you want no ham, which
      often seasons them.
    phrases:
      which-tudela-vegetables-week:
        target: ¿Qué verdura de Tudela hay esta semana?
        english: Which Tudela vegetables are in this week?
        responses:
          - target: Alcachofa y cardo.
            meaning: Artichoke and cardoon.
          - target: Han llegado los espárragos.
            meaning: The asparagus has arrived.
      seasonal-vegetable-menu:
        target: El menú de verduras de temporada.
        english: The seasonal vegetable menu.
        responses:
          - target: Termina con carne o pescado.
            meaning: It ends with meat or fish.
          - target: ¿Para los dos?
            meaning: For both of you?
      what-glass-peppers:
        target: ¿Qué son los pimientos de cristal?
        english: What are “glass” peppers?
        responses:
          - target: Unos muy finos, asados.
            meaning: Very thin ones, roasted.
          - target: Son dulces, van con huevo.
            meaning: They’re sweet, and served with egg.
      put-old-upstairs-salon:
        target: ¿Nos pone en el salón antiguo de arriba?
        english: Could you put us in the old upstairs salon?
        responses:
          - target: Sí, suban conmigo.
            meaning: Yes, come up with me.
          - target: Hoy solo me queda mesa abajo.
            meaning: I only have a table downstairs today.
  delicias:
    name: Zaragoza-Delicias
    scenario: train_station
    position: [41.6586, -0.9113]
    matchRadiusM: 300
    note: >-
      Trains and coaches share this enormous, draughty hall. Departures and arrivals are on opposite sides, so tell a taxi driver which you
      need.
    phrases:
      coaches-same-building:
        target: ¿Los autobuses están en este mismo edificio?
        english: Are the coaches in this same building?
        responses:
          - target: Sí, en el otro extremo.
            meaning: Yes, at the other end.
          - target: Sí, pero son diez minutos andando.
            meaning: Yes, but it’s a ten-minute walk.
      train-canfranc:
        target: ¿Hay tren a Canfranc?
        english: Is there a train to Canfranc?
        responses:
          - target: Sí, por Huesca y Jaca.
            meaning: Yes, via Huesca and Jaca.
          - target: Compruébelo, a veces ponen autobús.
            meaning: Check, they sometimes put on a bus.
      which-city-bus-goes:
        target: ¿Qué autobús urbano va hacia el Pilar?
        english: Which city bus goes towards the Pilar?
        responses:
          - target: El treinta y cuatro le deja cerca.
            meaning: The thirty-four drops you nearby.
          - target: Cójalo en el lado de llegadas.
            meaning: Catch it on the arrivals side.
      waiting-room-out-north:
        target: ¿Hay alguna sala de espera para resguardarse del cierzo?
        english: Is there a waiting room to shelter from the cold “cierzo” wind?
        responses:
          - target: Sí, la de embarque.
            meaning: Yes, the departure lounge.
          - target: Métase en la cafetería.
            meaning: Go into the café.
