name: Seville
localName: Sevilla
countryCode: ES
position: [37.3891, -5.9845]
radiusKm: 14
venues:
  alcazar:
    name: Real Alcázar de Sevilla
    englishName: Royal Alcázar of Seville
    kind: Palace
    scenario: museum
    position: [37.3838, -5.9913]
    matchRadiusM: 150
    note: >-
      Tickets are timed and in your name, so bring ID to the Puerta del León. The upper royal apartments need a separate slot; ask the way
      as soon as you are inside.
    phrases:
      slot-upper-royal-apartments:
        target: Tengo hora para el Cuarto Real Alto.
        english: I have a slot for the upper royal apartments.
        responses:
          - target: Suba ya, que son puntuales.
            meaning: Go up now, they’re punctual.
          - target: Deje antes el bolso en la taquilla.
            meaning: Leave your bag in a locker first.
      which-courtyard-maidens:
        target: ¿Cuál es el patio de las Doncellas?
        english: Which is the Courtyard of the Maidens?
        responses:
          - target: El de la alberca larga.
            meaning: The one with the long pool.
          - target: Dentro del palacio del rey Pedro.
            meaning: Inside King Pedro’s palace.
      find-baths-maria-de:
        target: No encuentro los baños de María de Padilla.
        english: I can’t find the baths of María de Padilla.
        responses:
          - target: Se entra desde el jardín.
            meaning: You go in from the garden.
          - target: Están debajo del palacio gótico.
            meaning: They’re beneath the Gothic palace.
      when-organ-fountain-play:
        target: ¿Cuándo suena la fuente del órgano?
        english: When does the organ fountain play?
        responses:
          - target: A las horas en punto.
            meaning: On the hour.
          - target: Acaba de sonar.
            meaning: It’s just played.
      game-thrones-filmed-here:
        isSmallTalk: true
        target: ¿Aquí rodaron Juego de tronos?
        english: Was Game of Thrones filmed here?
        responses:
          - target: Sí, en los jardines.
            meaning: Yes, in the gardens.
          - target: Sí, en el salón de Embajadores.
            meaning: Yes, in the Hall of Ambassadors.
  catedral:
    name: Catedral de Sevilla
    englishName: Seville Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [37.3858, -5.9931]
    matchRadiusM: 100
    note: >-
      Online tickets and ticket-office sales use different doors, so show yours before you queue. The visit includes the Giralda bell tower;
      remove your hat and keep clear of chapels in use.
    phrases:
      giralda-ramps-or-steps:
        target: ¿La Giralda tiene rampas o escalones?
        english: Does the Giralda have ramps or steps?
        responses:
          - target: Rampas, y unos escalones al final.
            meaning: Ramps, and a few steps at the end.
          - target: Más de treinta rampas, sin ascensor.
            meaning: Over thirty ramps, and no lift.
      where-columbus-tomb:
        target: ¿Dónde está la tumba de Colón?
        english: Where is Columbus’s tomb?
        responses:
          - target: Allí, donde las cuatro figuras.
            meaning: Over there, where the four figures are.
          - target: En el crucero, a la derecha.
            meaning: In the transept, on the right.
      ticket-valid-el-salvador:
        target: ¿Esta entrada sirve para el Salvador?
        english: Is this ticket valid for El Salvador church?
        responses:
          - target: Sí, guárdela.
            meaning: Yes, keep it.
          - target: Mire lo que pone en la entrada.
            meaning: Check what it says on the ticket.
      exit-through-orange-tree:
        target: ¿Se sale por el patio de los Naranjos?
        english: Is the exit through the orange tree courtyard?
        responses:
          - target: Sí, y ya no se puede volver.
            meaning: Yes, and you can’t come back in.
          - target: Sí, suba antes a la torre.
            meaning: Yes, climb the tower first.
  plaza-de-espana:
    name: Plaza de España
    kind: Square
    scenario: outdoor_sight
    position: [37.3772, -5.9869]
    matchRadiusM: 200
    note: >-
      The square was built for the 1929 exhibition, with a tiled alcove for nearly every province. Do not sit on the ceramic balustrades,
      and tip the flamenco performers if you stop to watch.
    phrases:
      how-long-boat-ride:
        target: ¿Cuánto dura el paseo en barca por la ría?
        english: How long is the boat ride on the canal?
        responses:
          - target: Algo más de media hora.
            meaning: A little over half an hour.
          - target: Lo que tarde en remar de punta a punta.
            meaning: As long as it takes to row end to end.
      what-carriage-ride-through:
        target: ¿Cuánto cuesta un paseo en coche de caballos por el parque?
        english: What does a carriage ride through the park cost?
        responses:
          - target: La tarifa oficial está aquí puesta.
            meaning: The official fare is posted here.
          - target: Es por coche, no por persona.
            meaning: It’s per carriage, not per person.
      don-want-rosemary-thank:
        target: No quiero romero, gracias.
        english: I don’t want any rosemary, thank you.
        responses:
          - target: Es un regalo, para la suerte.
            meaning: It’s a gift, for luck.
          - target: ¿Le leo la mano?
            meaning: Shall I read your palm?
      provinces-benches-order:
        isSmallTalk: true
        target: ¿Los bancos de las provincias van en orden?
        english: Are the provinces’ benches in order?
        responses:
          - target: Sí, por orden alfabético.
            meaning: Yes, alphabetically.
          - target: Sí, ¿cuál busca?
            meaning: Yes, which are you after?
  setas:
    name: Setas de Sevilla
    englishName: Metropol Parasol
    kind: Viewpoint
    scenario: attraction
    position: [37.3933, -5.9918]
    matchRadiusM: 90
    note: >-
      Everyone calls this timber canopy “las Setas”, the mushrooms. Go down to the basement for the rooftop walk, asking for “el mirador”.
      The Roman remains beside it are the “Antiquarium”, so say which you have come for.
    phrases:
      go-down-basement-get:
        target: ¿Para subir al mirador hay que bajar al sótano?
        english: Do I go down to the basement to get up to the viewpoint?
        responses:
          - target: Sí, el ascensor sale de allí.
            meaning: Yes, the lift goes from there.
          - target: Eso es, por esa escalera.
            meaning: That’s right, by those stairs.
      which-slot-coincides-sunset:
        target: ¿Qué pase coincide con el atardecer?
        english: Which slot coincides with sunset?
        responses:
          - target: El de las ocho y media.
            meaning: The half past eight one.
          - target: Ese ya está lleno.
            meaning: That one’s already full.
      roman-ruins-separate-ticket:
        target: ¿Las ruinas romanas tienen otra taquilla?
        english: Do the Roman ruins have a separate ticket desk?
        responses:
          - target: Sí, justo enfrente.
            meaning: Yes, right opposite.
          - target: Sí, son del ayuntamiento.
            meaning: Yes, they’re run by the council.
      whole-structure-made-wood:
        isSmallTalk: true
        target: ¿Toda la estructura es de madera?
        english: Is the whole structure made of wood?
        responses:
          - target: Casi toda, de pino.
            meaning: Nearly all, of pine.
          - target: La base es de hormigón.
            meaning: The base is concrete.
  torre-del-oro:
    name: Torre del Oro
    englishName: Tower of Gold
    kind: Tower
    scenario: museum
    position: [37.3824, -5.9965]
    matchRadiusM: 50
    note: >-
      This Almohad river tower holds a small naval museum. Greet the attendant, ask about the entry contribution and give way on the narrow
      stairs.
    phrases:
      get-up-battlements:
        target: ¿Se puede subir hasta las almenas?
        english: Can you get up to the battlements?
        responses:
          - target: Sí, son unos noventa escalones.
            meaning: Yes, it’s about ninety steps.
          - target: Espere, que baja un grupo.
            meaning: Wait, a group is coming down.
      anything-magellan-voyage:
        target: ¿Hay algo sobre el viaje de Magallanes?
        english: Is there anything on Magellan’s voyage?
        responses:
          - target: Sí, mapas y maquetas.
            meaning: Yes, maps and models.
          - target: Sí, salió de aquí enfrente.
            meaning: Yes, he set out from just opposite.
      guadalquivir-boats-leave-here:
        target: ¿Los barcos del Guadalquivir salen de aquí?
        english: Do the Guadalquivir boats leave from here?
        responses:
          - target: Del muelle de abajo.
            meaning: From the quay below.
          - target: Sí, pero es otra empresa.
            meaning: Yes, but it’s another company.
      tower-ever-covered-gold:
        isSmallTalk: true
        target: ¿La torre estuvo cubierta de oro?
        english: Was the tower ever covered in gold?
        responses:
          - target: No, era el brillo del revestimiento.
            meaning: No, it was the shine of its render.
          - target: Eso es leyenda.
            meaning: That’s a legend.
  casa-de-pilatos:
    name: Casa de Pilatos
    englishName: Pilate’s House
    kind: Palace
    scenario: museum
    position: [37.3901, -5.9871]
    matchRadiusM: 70
    note: >-
      The Medinaceli family’s palace blends Mudéjar tiles with Roman statues. Ask at the gate whether the upper floor is being shown, since
      it is seen only with staff.
    phrases:
      palace-upper-floor-being:
        target: ¿Hoy enseñan la planta alta del palacio?
        english: Is the palace’s upper floor being shown today?
        responses:
          - target: Sí, con guía.
            meaning: Yes, with a guide.
          - target: Hoy solo patios y jardines.
            meaning: Only courtyards and gardens today.
      what-pontius-pilate:
        isSmallTalk: true
        target: ¿Qué tiene que ver con Poncio Pilatos?
        english: What has it to do with Pontius Pilate?
        responses:
          - target: Aquí empezaba un vía crucis.
            meaning: A Way of the Cross started here.
          - target: Solo el nombre.
            meaning: Only the name.
      tiles-made-triana:
        isSmallTalk: true
        target: ¿Estos azulejos se hicieron en Triana?
        english: Were these tiles made in Triana?
        responses:
          - target: Sí, hace cinco siglos.
            meaning: Yes, five centuries ago.
          - target: Sí, hay más de cien diseños distintos.
            meaning: Yes, there are over a hundred different patterns.
      courtyard-statues-roman:
        isSmallTalk: true
        target: ¿Las estatuas del patio son romanas?
        english: Are the courtyard statues Roman?
        responses:
          - target: Sí, traídas de Italia.
            meaning: Yes, brought from Italy.
          - target: Sí, aunque restauradas.
            meaning: Yes, though restored.
  duenas:
    name: Palacio de las Dueñas
    englishName: Las Dueñas Palace
    kind: Palace
    scenario: museum
    position: [37.395, -5.9893]
    matchRadiusM: 80
    note: >-
      This is still a home of the Dukes of Alba, so only the ground floor and gardens are shown. Greet the gatekeeper and stay on the marked
      route.
    phrases:
      looking-machado-lemon-tree:
        target: Busco el limonero de Machado.
        english: I’m looking for Machado’s lemon tree.
        responses:
          - target: En el huerto, junto a los versos.
            meaning: In the orchard, by the verses.
          - target: Siga recto; el poeta nació aquí.
            meaning: Go straight on; the poet was born here.
      duchess-alba-live-here:
        isSmallTalk: true
        target: ¿Aquí vivía la duquesa de Alba?
        english: Did the Duchess of Alba live here?
        responses:
          - target: Sí, era su casa preferida.
            meaning: Yes, it was her favourite house.
          - target: Sí, y aquí se casó la última vez.
            meaning: Yes, and her last wedding was here.
      when-bougainvillea-front-flower:
        isSmallTalk: true
        target: ¿Cuándo florece la buganvilla de la fachada?
        english: When does the bougainvillea on the front flower?
        responses:
          - target: De primavera a otoño.
            meaning: From spring to autumn.
          - target: En mayo está en su mejor momento.
            meaning: It’s at its best in May.
      which-room-where-she:
        isSmallTalk: true
        target: ¿En qué salón bailaba flamenco la duquesa?
        english: Which room did the Duchess dance flamenco in?
        responses:
          - target: En el del tablao pequeño.
            meaning: The one with the little stage.
          - target: En el siguiente.
            meaning: The next one.
  bellas-artes:
    name: Museo de Bellas Artes de Sevilla
    englishName: Seville Museum of Fine Arts
    scenario: museum
    position: [37.3926, -5.9999]
    matchRadiusM: 70
    note: >-
      A former convent houses the great Seville painters. The desk will ask your nationality, which affects the ticket; save time for the
      church.
    phrases:
      murillos-old-church:
        target: ¿Los Murillos están en la antigua iglesia?
        english: Are the Murillos in the old church?
        responses:
          - target: Sí, en la sala cinco.
            meaning: Yes, in room five.
          - target: Los grandes, sí; hay más arriba.
            meaning: The big ones are; there are more upstairs.
      which-virgin-napkin:
        target: ¿Cuál es la Virgen de la servilleta?
        english: Which is the Virgin of the Napkin?
        responses:
          - target: La pequeña de la capilla.
            meaning: The small one in the chapel.
          - target: Venga, se la señalo.
            meaning: Come, I’ll point it out.
      want-see-zurbaran-monks:
        target: Quería ver los monjes de Zurbarán.
        english: I’d like to see Zurbarán’s monks.
        responses:
          - target: En la planta alta.
            meaning: On the upper floor.
          - target: Suba por la escalera del claustro.
            meaning: Go up the cloister stairs.
      artists-market-held-square:
        target: ¿Ponen el mercadillo de pintores en la plaza?
        english: Is the artists’ market held in the square?
        responses:
          - target: Los domingos por la mañana.
            meaning: On Sunday mornings.
          - target: Si no llueve, sí.
            meaning: Yes, if it doesn’t rain.
  archivo-de-indias:
    name: Archivo General de Indias
    englishName: General Archive of the Indies
    kind: Archive
    scenario: museum
    position: [37.3848, -5.9929]
    matchRadiusM: 50
    note: >-
      The records of Spain’s American empire are kept in this former merchants’ exchange. Visitors pass a bag check and see the galleries;
      researchers use a separate building.
    phrases:
      visitor-entrance:
        target: Solo venimos a ver el edificio. ¿Se entra por aquí?
        english: We’ve only come to see the building. Is this the way in?
        responses:
          - target: Sí, pasen los bolsos por el control.
            meaning: Yes, put your bags through the check.
          - target: No, esto es para investigadores. Es enfrente.
            meaning: No, this is for researchers. It’s across the street.
      letter-columbus-show:
        target: ¿Se expone alguna carta de Colón?
        english: Is any letter by Columbus on show?
        responses:
          - target: Solo se exponen copias.
            meaning: Only copies are on show.
          - target: Depende de la exposición.
            meaning: It depends on the exhibition.
      how-trace-ancestor-who:
        target: ¿Cómo busco a un antepasado que fue a América?
        english: How do I trace an ancestor who went to America?
        responses:
          - target: Empiece por el catálogo en internet.
            meaning: Start with the online catalogue.
          - target: Pregunte en el edificio de al lado.
            meaning: Ask in the building next door.
      boxes-shelves-hold-documents:
        isSmallTalk: true
        target: ¿Las cajas de las estanterías tienen documentos?
        english: Do the boxes on the shelves hold documents?
        responses:
          - target: No, están en el depósito.
            meaning: No, those are in the store.
          - target: Estas son de muestra.
            meaning: These are for display.
      treaty-tordesillas-kept-here:
        isSmallTalk: true
        target: ¿Guardan aquí el Tratado de Tordesillas?
        english: Is the Treaty of Tordesillas kept here?
        responses:
          - target: Sí, uno de los originales.
            meaning: Yes, one of the originals.
          - target: Sí, pero casi nunca se saca.
            meaning: Yes, but it’s hardly ever brought out.
  maestranza:
    name: Plaza de Toros de la Maestranza
    englishName: Maestranza Bullring
    kind: Bullring
    scenario: attraction
    position: [37.386, -5.9984]
    matchRadiusM: 90
    note: >-
      Visits cover the ring, chapel and museum, and are cut short on bullfight days. Opinions on bullfighting run strong in Spain, so ask
      rather than argue.
    phrases:
      only-want-see-building:
        target: Solo quiero ver el edificio, no una corrida.
        english: I only want to see the building, not a bullfight.
        responses:
          - target: Entonces es esta taquilla.
            meaning: Then this is the right desk.
          - target: Hoy hay toros y cerramos antes.
            meaning: There’s a bullfight today, so we close early.
      step-into-ring:
        target: ¿Se puede pisar el ruedo?
        english: Can we step into the ring?
        responses:
          - target: Sí, al final.
            meaning: Yes, at the end.
          - target: Hoy lo están regando.
            meaning: They’re watering it today.
      bullfighters-chapel-route:
        target: ¿Se visita la capilla de los toreros?
        english: Is the bullfighters’ chapel on the route?
        responses:
          - target: Sí, junto al patio de caballos.
            meaning: Yes, by the horse yard.
          - target: Se ve desde la reja.
            meaning: You see it through the grille.
      who-leaves-prince-gate:
        isSmallTalk: true
        target: ¿Quién sale por la Puerta del Príncipe?
        english: Who leaves by the Prince’s Gate?
        responses:
          - target: El torero que triunfa.
            meaning: A bullfighter who triumphs.
          - target: Muy pocos, y a hombros.
            meaning: Very few, and carried shoulder-high.
  macarena:
    name: Basílica de la Macarena
    englishName: Basilica of the Macarena
    kind: Basilica
    scenario: place_of_worship
    position: [37.4024, -5.9893]
    matchRadiusM: 50
    note: >-
      The weeping Virgin here is the object of deep devotion. Enter quietly, stay at the back during Mass, and ask in the shop about the
      brotherhood’s museum.
    phrases:
      go-up-virgin-chamber:
        target: ¿Se puede subir al camarín de la Virgen?
        english: Can I go up to the Virgin’s chamber?
        responses:
          - target: Sí, por el lateral.
            meaning: Yes, by the side.
          - target: Ahora no, hay misa.
            meaning: Not now, there’s a Mass.
      processional-floats-museum:
        target: ¿Están los pasos en el museo?
        english: Are the processional floats in the museum?
        responses:
          - target: Sí, y los mantos bordados.
            meaning: Yes, and the embroidered cloaks.
          - target: Ahora los están montando en la iglesia.
            meaning: They’re being assembled in the church now.
      which-night-procession-go:
        target: ¿Qué noche sale la procesión?
        english: Which night does the procession go out?
        responses:
          - target: La madrugada del Viernes Santo.
            meaning: In the early hours of Good Friday.
          - target: El Jueves Santo, a medianoche.
            meaning: At midnight on Maundy Thursday.
      who-gave-her-green:
        isSmallTalk: true
        target: ¿Quién le regaló las flores verdes del pecho?
        english: Who gave her the green flowers on her breast?
        responses:
          - target: Un torero, Joselito.
            meaning: A bullfighter, Joselito.
          - target: Joselito; se llaman mariquillas.
            meaning: Joselito; they’re called mariquillas.
  mercado-de-triana:
    name: Mercado de Triana
    englishName: Triana Market
    scenario: market
    position: [37.3857, -6.0035]
    matchRadiusM: 60
    note: >-
      Triana’s market stands over the remains of the Inquisition’s castle. Stallholders are chatty and may call you “mi alma”; shop in the
      morning and stay for lunch.
    phrases:
      paper-cone-fried-fish:
        target: Un cartucho de pescado frito.
        english: A paper cone of fried fish.
        responses:
          - target: ¿Variado?
            meaning: Mixed?
          - target: ¿Le echo adobo?
            meaning: Shall I put in some marinated dogfish?
      big-gordal-olives:
        target: ¿Estas son las aceitunas gordales?
        english: Are these the big gordal olives?
        responses:
          - target: Sí, pruebe una.
            meaning: Yes, try one.
          - target: No, esas son manzanillas.
            meaning: No, those are manzanillas.
      where-way-into-castle:
        target: ¿Por dónde se entra al castillo de San Jorge?
        english: Where’s the way into the castle of San Jorge?
        responses:
          - target: Por el lado del puente.
            meaning: On the bridge side.
          - target: Abajo, pero mire si está abierto.
            meaning: Below, but check whether it’s open.
      pottery-shops-close:
        target: ¿Quedan cerca las tiendas de cerámica?
        english: Are the pottery shops close by?
        responses:
          - target: Saliendo por detrás.
            meaning: Out the back way.
          - target: En la calle Alfarería hay varias.
            meaning: There are several in Calle Alfarería.
  rinconcillo:
    name: El Rinconcillo
    scenario: tapas_bar
    position: [37.3933, -5.9883]
    matchRadiusM: 30
    note: >-
      Seville’s oldest bar traces its history to 1670. Tapas are eaten standing at the counter, where the waiter chalks up your bill; tables
      are for larger plates.
    phrases:
      tapa-spinach-chickpeas:
        target: Una tapa de espinacas con garbanzos.
        english: A tapa of spinach with chickpeas.
        responses:
          - target: Marchando, van con pan frito.
            meaning: Coming up, it comes with fried bread.
          - target: Llevan comino, ¿le gusta?
            meaning: It has cumin, do you like that?
      what-pavia:
        target: ¿Qué es una pavía?
        english: What is a pavía?
        responses:
          - target: Bacalao rebozado.
            meaning: Battered salt cod.
          - target: Una tira de pescado frito, muy crujiente.
            meaning: A strip of fried fish, very crisp.
      colonel-big-glass-house:
        target: Póngame un coronel.
        english: I’ll have a “colonel”, the big glass of house red.
        responses:
          - target: Veo que conoce la casa.
            meaning: I see you know the place.
          - target: Un tinto en vaso, marchando.
            meaning: A tumbler of red, coming up.
      sorry-rubbed-off-chalk:
        target: Perdone, he borrado la tiza con el codo.
        english: Sorry, I’ve rubbed off the chalk with my elbow.
        responses:
          - target: No importa, me acuerdo.
            meaning: Don’t worry, I remember.
          - target: Le pasa a todo el mundo.
            meaning: It happens to everyone.
  las-columnas:
    name: Bodega Santa Cruz
    scenario: tapas_bar
    position: [37.3863, -5.9905]
    matchRadiusM: 30
    note: >-
      Locals call this noisy corner bar “Las Columnas”. There is no table service: call out your order, listen for it and collect it from
      the counter.
    phrases:
      little-roll-stewed-pork:
        target: Un montadito de pringá.
        english: A little roll of stewed pork.
        responses:
          - target: ¡Una pringá!
            meaning: One pringá!
          - target: Sale calentito.
            meaning: It comes nice and hot.
      eat-outside-columns:
        target: ¿Podemos comer fuera, junto a las columnas?
        english: Can we eat outside by the columns?
        responses:
          - target: Sí, pero tienen que recoger la comida aquí.
            meaning: Yes, but you have to collect your food here.
          - target: Si hay mesa, sí.
            meaning: Yes, if there’s a table.
      follow-board-what-flamenquin:
        target: No entiendo la pizarra, ¿qué es el flamenquín?
        english: I can’t follow the board. What’s flamenquín?
        responses:
          - target: Un rollo de cerdo empanado.
            meaning: A breaded pork roll.
          - target: Lomo con jamón, frito.
            meaning: Pork loin with ham, fried.
      small-glass-orange-wine:
        target: Una copita de vino de naranja.
        english: A small glass of orange-flavoured wine.
        responses:
          - target: Es dulce, para el final.
            meaning: It’s sweet, for the end.
          - target: ¿Se la pongo fría?
            meaning: Shall I serve it cold?
  casa-morales:
    name: Casa Morales
    scenario: tapas_bar
    position: [37.386, -5.9951]
    matchRadiusM: 30
    note: >-
      This wine shop from 1850 has two rooms with separate doors, one lined with huge clay vats. Order at the counter and ask for tapa size
      if you want to try several things.
    phrases:
      salt-cod-toast-salmorejo:
        target: Una tosta de bacalao con salmorejo.
        english: Salt cod on toast with salmorejo.
        responses:
          - target: ¿Se la parto en dos?
            meaning: Shall I cut it in two?
          - target: Le va bien una manzanilla.
            meaning: A manzanilla goes well with it.
      how-get-room-vats:
        target: ¿Cómo se pasa a la sala de las tinajas?
        english: How do I get to the room with the vats?
        responses:
          - target: Por la puerta de la otra calle.
            meaning: By the door in the other street.
          - target: Dé la vuelta a la esquina.
            meaning: Go round the corner.
      what-today-stew:
        target: ¿Cuál es el guiso de hoy?
        english: What’s today’s stew?
        responses:
          - target: Carrillada en salsa.
            meaning: Pork cheek in gravy.
          - target: Menudo, que son callos.
            meaning: Menudo, which is tripe.
      still-keep-wine:
        isSmallTalk: true
        target: ¿Todavía guardan vino en las tinajas?
        english: Do you still keep wine in the vats?
        responses:
          - target: Ya no, sirven de pizarra.
            meaning: Not now, they serve as blackboards.
          - target: Hace años que no.
            meaning: Not for years.
  la-campana:
    name: Confitería La Campana
    scenario: bakery
    position: [37.3927, -5.9951]
    matchRadiusM: 30
    note: >-
      This confectioner has stood at the top of Calle Sierpes since 1885. Choose at the glass counter to take away, or sit outside for
      waiter service at a higher price.
    phrases:
      small-box-seville-egg:
        target: Una cajita de yemas sevillanas.
        english: A small box of Seville egg-yolk sweets.
        responses:
          - target: ¿De seis o de doce?
            meaning: Six or twelve?
          - target: Aguantan bien el viaje.
            meaning: They travel well.
      torrijas-made-honey-or:
        target: ¿Las torrijas son de miel o de leche?
        english: Are the torrijas made with honey or milk?
        responses:
          - target: De vino y miel.
            meaning: Wine and honey.
          - target: Solo las hay en Cuaresma.
            meaning: We only have them in Lent.
      sell-penitent-figures-filled:
        target: ¿Venden los nazarenos rellenos de caramelos?
        english: Do you sell the penitent figures filled with sweets?
        responses:
          - target: Sí, ¿de qué hermandad?
            meaning: Yes, from which brotherhood?
          - target: Los sacamos antes de Semana Santa.
            meaning: We bring them out before Holy Week.
      egg-yolk-custard-eat:
        target: Un tocino de cielo para tomar en la barra.
        english: An egg-yolk custard to eat at the counter.
        responses:
          - target: ¿Con un café solo?
            meaning: With an espresso?
          - target: Tome la cucharilla.
            meaning: Here’s your spoon.
  alfonso-xiii:
    name: Hotel Alfonso XIII
    scenario: hotel
    position: [37.3819, -5.9927]
    matchRadiusM: 70
    note: >-
      The city’s grand hotel was built for the 1929 exhibition. Visitors are welcome for a drink; tell the doorman why you have come and
      dress neatly.
    phrases:
      come-drink-tiled-courtyard:
        target: Venimos a tomar algo en el patio de azulejos.
        english: We’ve come for a drink in the tiled courtyard.
        responses:
          - target: Pasen, todo recto.
            meaning: Come in, straight ahead.
          - target: Hoy hay un evento privado.
            meaning: There’s a private event today.
      where-american-bar:
        target: ¿Dónde está el Bar Americano?
        english: Where is the American Bar?
        responses:
          - target: Al fondo de la galería.
            meaning: At the end of the gallery.
          - target: Abre por la tarde.
            meaning: It opens in the evening.
      book-flamenco-show-tonight:
        target: ¿Nos reserva mesa en un tablao para esta noche?
        english: Could you book us a table at a flamenco show tonight?
        responses:
          - target: ¿Con cena o solo el espectáculo?
            meaning: With dinner or just the show?
          - target: Conozco uno pequeño en Santa Cruz.
            meaning: I know a small one in Santa Cruz.
      building-carmen-tobacco-factory:
        isSmallTalk: true
        target: ¿Ese edificio es la fábrica de tabacos de Carmen?
        english: Is that building Carmen’s tobacco factory?
        responses:
          - target: Sí, hoy es la universidad.
            meaning: Yes, it’s the university now.
          - target: Sí, se puede entrar a los patios.
            meaning: Yes, you can go into the courtyards.
  santa-justa:
    name: Sevilla Santa Justa
    scenario: train_station
    position: [37.3922, -5.9752]
    matchRadiusM: 250
    note: >-
      Platforms lie below the concourse, and high-speed trains have a luggage check. The old town is a long hot walk away, so ask about
      buses or use the rank outside.
    phrases:
      which-fastest-cordoba:
        target: ¿Cuál es el tren más rápido a Córdoba?
        english: Which is the fastest train to Córdoba?
        responses:
          - target: El AVE, unos tres cuartos de hora.
            meaning: The AVE, about three quarters of an hour.
          - target: El siguiente, y además es más barato.
            meaning: The next one, and it’s cheaper too.
      cadiz-train-stop-jerez:
        target: ¿El de Cádiz para en Jerez?
        english: Does the Cádiz train stop at Jerez?
        responses:
          - target: Sí, y en El Puerto.
            meaning: Yes, and at El Puerto.
          - target: Sí, llega allí en una hora.
            meaning: Yes, it gets there in an hour.
      which-bus-gets-near:
        target: ¿Qué autobús me acerca al barrio de Santa Cruz?
        english: Which bus gets me near the Santa Cruz quarter?
        responses:
          - target: El veintiuno, ahí enfrente.
            meaning: The twenty-one, just opposite.
          - target: Con maletas, mejor un taxi.
            meaning: With cases, a taxi is better.
      san-pablo-airport-bus:
        target: ¿El autobús del aeropuerto de San Pablo para aquí?
        english: Does the San Pablo airport bus stop here?
        responses:
          - target: Sí, fuera, en la avenida.
            meaning: Yes, outside on the avenue.
          - target: Sí, fíjese bien en el sentido.
            meaning: Yes, check the direction carefully.
  airport:
    name: Seville Airport
    localName: Aeropuerto de Sevilla
    scenario: airport
    position: [37.4235, -5.9]
    matchRadiusM: 1200
    note: >-
      San Pablo has a single terminal and no railway. Ask for “el autobús EA” for Santa Justa station or the centre. Taxis charge a fixed
      fare that varies with the day and hour, so ask “¿Cuál es la tarifa?” before getting in.
    phrases:
      bus-go-as-far:
        target: ¿El autobús llega hasta Plaza de Armas?
        english: Does the bus go as far as Plaza de Armas?
        responses:
          - target: Sí, termina allí.
            meaning: Yes, it terminates there.
          - target: Sí, pasando por Santa Justa.
            meaning: Yes, via Santa Justa.
      which-stop-nearest-giralda:
        target: ¿Qué parada queda más cerca de la Giralda?
        english: Which stop is nearest the Giralda?
        responses:
          - target: La de la Torre del Oro.
            meaning: The Torre del Oro one.
          - target: Bájese en el Prado y coja el tranvía.
            meaning: Get off at the Prado and take the tram.
      taxi-cost-more-during:
        target: ¿El taxi cuesta más durante la Feria?
        english: Does the taxi cost more during the April Fair?
        responses:
          - target: Sí, hay tarifa especial.
            meaning: Yes, there’s a special fare.
          - target: Sí, mire el cartel de la parada.
            meaning: Yes, see the sign at the rank.
      take-flamenco-dress-cabin:
        target: ¿Puedo llevar el traje de flamenca en cabina?
        english: Can I take my flamenco dress in the cabin?
        responses:
          - target: Sí, como equipaje de mano.
            meaning: Yes, as your hand luggage.
          - target: Abulta mucho, hay que facturarlo.
            meaning: It’s too bulky, it must be checked in.
