name: Jerez de la Frontera
countryCode: ES
position: [36.685, -6.1261]
radiusKm: 12
venues:
  tio-pepe:
    name: Bodegas Tío Pepe
    localName: González Byass
    scenario: winery
    position: [36.68, -6.1425]
    matchRadiusM: 170
    note: >-
      González Byass is a small town of cellars beside the Alcázar. Book a tour in your language, and choose the tasting when you book;
      sherry is simply “vino” here.
    phrases:
      unfiltered-fino:
        target: ¿Tienen el fino en rama?
        english: Do you have the unfiltered fino?
        responses:
          - target: Sí, sale cada primavera.
            meaning: Yes, it’s released each spring.
          - target: El de este año se agotó.
            meaning: This year’s has sold out.
      who-uncle-pepe:
        isSmallTalk: true
        target: ¿Quién era el tío Pepe?
        english: Who was Uncle Pepe?
        responses:
          - target: El tío del fundador.
            meaning: The founder’s uncle.
          - target: El que le enseñó a hacer fino.
            meaning: The man who taught him to make fino.
      true-mice-drink-sherry:
        isSmallTalk: true
        target: ¿Es verdad que los ratones beben jerez?
        english: Is it true that the mice drink sherry?
        responses:
          - target: Tienen su copa y su escalerita.
            meaning: They have their glass and little ladder.
          - target: Sí, si hay silencio salen.
            meaning: Yes, they come out if it’s quiet.
      how-solera-system-work:
        isSmallTalk: true
        target: ¿Cómo funciona la solera?
        english: How does the solera system work?
        responses:
          - target: El vino joven va bajando de fila.
            meaning: Young wine moves down row by row.
          - target: Se saca de abajo y se rellena de arriba.
            meaning: You draw from below and top up from above.
  lustau:
    name: Bodegas Lustau
    scenario: winery
    position: [36.6843, -6.1305]
    matchRadiusM: 80
    note: >-
      Lustau’s tall “cathedral” cellars are a short walk from the station. Tastings cover many styles, so eat first and pace yourself.
    phrases:
      tasting-include-vermouth:
        target: ¿La cata incluye el vermú?
        english: Does the tasting include the vermouth?
        responses:
          - target: Sí, al final.
            meaning: Yes, at the end.
          - target: Solo la completa.
            meaning: Only the full one.
      what-exactly-palo-cortado:
        target: ¿Qué es exactamente un palo cortado?
        english: What exactly is a palo cortado?
        responses:
          - target: Huele a amontillado y sabe a oloroso.
            meaning: It smells of amontillado and tastes of oloroso.
          - target: Un vino que iba para fino y acabó siendo otra cosa.
            meaning: A wine that started as a fino and turned into something else.
      see-layer-flor-yeast:
        target: ¿Se puede ver el velo de flor?
        english: Can we see the layer of flor yeast?
        responses:
          - target: Sí, en esta bota de cristal.
            meaning: Yes, in this glass-ended cask.
          - target: Acérquese, le pongo la luz.
            meaning: Come closer, I’ll shine a light.
      why-water-sand-floor:
        isSmallTalk: true
        target: ¿Por qué riegan el suelo de albero?
        english: Why do you water the sand floor?
        responses:
          - target: Para mantener la humedad.
            meaning: To keep up the humidity.
          - target: Así la bodega está fresca.
            meaning: It keeps the cellar cool.
  tradicion:
    name: Bodegas Tradición
    scenario: winery
    position: [36.686, -6.1443]
    matchRadiusM: 50
    note: >-
      This small house makes very old sherries and owns a gallery of Spanish masters. Visits are by appointment, so ring the bell and give
      your name.
    phrases:
      see-paintings-glass-hand:
        target: ¿Podemos ver los cuadros con la copa en la mano?
        english: May we see the paintings glass in hand?
        responses:
          - target: Mejor déjela en esta mesa.
            meaning: Better leave it on this table.
          - target: Primero la cata y luego la galería.
            meaning: The tasting first, then the gallery.
      wines-over-thirty-years:
        target: ¿Estos vinos tienen más de treinta años?
        english: Are these wines over thirty years old?
        responses:
          - target: De media, sí.
            meaning: On average, yes.
          - target: Algunos, bastantes más.
            meaning: Some are a good deal older.
      how-long-old-oloroso:
        target: ¿Cuánto dura abierto un oloroso viejo?
        english: How long does an old oloroso last once open?
        responses:
          - target: Meses, bien tapado.
            meaning: Months, well corked.
          - target: Mucho más que un fino.
            meaning: Far longer than a fino.
      portrait-genuine-goya:
        isSmallTalk: true
        target: ¿Ese retrato es un Goya auténtico?
        english: Is that portrait a genuine Goya?
        responses:
          - target: Sí, y su pareja también.
            meaning: Yes, and so is its companion.
          - target: Sí, es de la colección de la familia.
            meaning: Yes, it’s from the family’s collection.
  fundador:
    name: Bodegas Fundador
    scenario: winery
    position: [36.6833, -6.145]
    matchRadiusM: 130
    note: >-
      The old Domecq cellars date from 1730 and are the birthplace of Spanish brandy. Say whether you want sherry, brandy or both in your
      tasting.
    phrases:
      visit-mezquita-cellar:
        target: ¿La visita incluye la bodega de la Mezquita?
        english: Does the tour include the Mezquita cellar?
        responses:
          - target: Sí, la de los arcos.
            meaning: Yes, the one with the arches.
          - target: Sí, es la más grande.
            meaning: Yes, it’s the largest.
      first-spanish-brandy-born:
        isSmallTalk: true
        target: ¿Aquí nació el primer brandy español?
        english: Was the first Spanish brandy born here?
        responses:
          - target: Sí, de ahí el nombre.
            meaning: Yes, hence the name.
          - target: Sí, casi por casualidad.
            meaning: Yes, almost by accident.
      sweet-sherry-blue-bottle:
        isSmallTalk: true
        target: ¿El jerez dulce de la botella azul se hace aquí?
        english: Is the sweet sherry in the blue bottle made here?
        responses:
          - target: Sí, el que toman en Inglaterra.
            meaning: Yes, the one they drink in England.
          - target: Sí, pruébelo con hielo y naranja.
            meaning: Yes, try it with ice and orange.
      why-walls-black:
        isSmallTalk: true
        target: ¿Por qué están negras las paredes?
        english: Why are the walls black?
        responses:
          - target: Es un hongo que vive del alcohol.
            meaning: It’s a mould that lives on the alcohol.
          - target: Por lo que se evapora.
            meaning: From what evaporates.
  real-escuela:
    name: Real Escuela Andaluza del Arte Ecuestre
    englishName: Royal Andalusian School of Equestrian Art
    kind: Riding School
    scenario: attraction
    position: [36.6932, -6.137]
    matchRadiusM: 170
    note: >-
      The horse ballet is performed on set days, with visits to the training on others. Ask which is on; photography is forbidden during the
      show.
    phrases:
      horses-performing-today-or:
        target: ¿Hoy bailan los caballos o solo entrenan?
        english: Are the horses performing today, or just training?
        responses:
          - target: Hoy hay espectáculo a las doce.
            meaning: There’s a show at twelve today.
          - target: Hoy se ven los entrenamientos.
            meaning: Today you can watch the training.
      visit-stables:
        target: ¿Se pueden visitar las cuadras?
        english: Can we visit the stables?
        responses:
          - target: Solo con guía, y sin tocar a los caballos.
            meaning: Only with a guide, and no touching the horses.
          - target: En día de espectáculo, no.
            meaning: Not on a show day.
      carriage-museum-grounds:
        target: ¿El museo de carruajes está en este recinto?
        english: Is the carriage museum in these grounds?
        responses:
          - target: No, cruzando la calle.
            meaning: No, across the street.
          - target: A dos minutos; guarde la entrada.
            meaning: Two minutes away; keep your ticket.
      they-all-pure-bred:
        isSmallTalk: true
        target: ¿Son todos de pura raza española?
        english: Are they all pure-bred Spanish horses?
        responses:
          - target: La gran mayoría.
            meaning: The great majority.
          - target: Casi todos, y muchos cartujanos.
            meaning: Nearly all, and many are Carthusians.
  alcazar:
    name: Alcázar de Jerez
    englishName: Alcázar of Jerez
    kind: Fortress
    scenario: museum
    position: [36.6798, -6.1397]
    matchRadiusM: 80
    note: >-
      The Almohad fortress encloses a mosque, baths and a Baroque palace. It may be closed in the afternoon, so ask how long you have.
    phrases:
      climb-octagonal-tower:
        target: ¿Se puede subir a la torre octogonal?
        english: Can we climb the octagonal tower?
        responses:
          - target: Sí, al fondo del jardín.
            meaning: Yes, at the end of the garden.
          - target: Con cuidado, los peldaños son altos.
            meaning: Carefully, the steps are high.
      where-old-pharmacy-palace:
        target: ¿Dónde está la farmacia antigua del palacio?
        english: Where’s the old pharmacy in the palace?
        responses:
          - target: En una planta de arriba.
            meaning: On an upper floor.
          - target: Hoy el palacio tiene un acto.
            meaning: There’s an event in the palace today.
      fortress-mosque-survive:
        isSmallTalk: true
        target: ¿Se conserva la mezquita de la fortaleza?
        english: Does the fortress’s mosque survive?
        responses:
          - target: Sí, junto a la entrada.
            meaning: Yes, by the entrance.
          - target: Sí, es la única que queda en Jerez.
            meaning: Yes, it’s the only one left in Jerez.
      huge-beam-oil-mill:
        isSmallTalk: true
        target: ¿Esa viga enorme es de un molino de aceite?
        english: Is that huge beam from an oil mill?
        responses:
          - target: Sí, era la prensa.
            meaning: Yes, it was the press.
          - target: Sí, del siglo dieciocho.
            meaning: Yes, from the eighteenth century.
  catedral:
    name: Catedral de Jerez
    englishName: Jerez Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [36.6815, -6.1412]
    matchRadiusM: 55
    note: >-
      The cathedral was partly paid for by a tax on wine. Its bell tower stands apart, so ask for both if you want to climb.
    phrases:
      tower-ticket:
        target: Una entrada con subida a la torre, por favor.
        english: One ticket including the tower climb, please.
        responses:
          - target: Aquí tiene. A la torre se entra por fuera.
            meaning: Here you are. You enter the tower from outside.
          - target: La torre está cerrada hoy. ¿Solo la catedral?
            meaning: The tower’s closed today. Just the cathedral?
      looking-zurbaran-virgin-as:
        target: Busco la Virgen niña de Zurbarán.
        english: I’m looking for Zurbarán’s Virgin as a child.
        responses:
          - target: En el museo, tras la sacristía.
            meaning: In the museum, beyond the sacristy.
          - target: Es la niña dormida.
            meaning: It’s the sleeping girl.
      why-tower-stand-apart:
        isSmallTalk: true
        target: ¿Por qué está separada la torre?
        english: Why does the tower stand apart?
        responses:
          - target: Es de la iglesia anterior.
            meaning: It belongs to the earlier church.
          - target: Dicen que ahí estaba el alminar.
            meaning: They say the minaret stood there.
      grapes-trodden-here-harvest:
        isSmallTalk: true
        target: ¿Pisan la uva aquí en la vendimia?
        english: Are grapes trodden here at harvest time?
        responses:
          - target: Sí, delante de la puerta.
            meaning: Yes, in front of the door.
          - target: Sí, a primeros de septiembre.
            meaning: Yes, in early September.
      paid-tax-wine:
        isSmallTalk: true
        target: ¿La catedral se pagó con un impuesto sobre el vino?
        english: Was the cathedral paid for with a tax on wine?
        responses:
          - target: En buena parte.
            meaning: In large part.
          - target: Claro, estamos en Jerez.
            meaning: Of course, this is Jerez.
  el-pasaje:
    name: Tabanco El Pasaje
    scenario: bar
    position: [36.6826, -6.1362]
    matchRadiusM: 25
    note: >-
      A “tabanco” sells sherry from the cask, and this one adds live flamenco on a tiny stage. Order before the singing starts, keep quiet
      during it and do not clap along.
    phrases:
      when-next-flamenco-set:
        target: ¿A qué hora es el próximo pase de flamenco?
        english: When is the next flamenco set?
        responses:
          - target: A las dos, y otro por la noche.
            meaning: At two, and another tonight.
          - target: Empieza ya, pida rápido.
            meaning: It’s starting, order quickly.
      watch-bar-without-booking:
        target: ¿Se puede ver el flamenco desde la barra sin reservar?
        english: Can we watch the flamenco from the bar without booking?
        responses:
          - target: Sí, consumiendo.
            meaning: Yes, if you buy a drink.
          - target: Sí, las mesas son con reserva.
            meaning: Yes, the tables need booking.
      oloroso-cask-pork-belly:
        target: Un oloroso del barril y chicharrones.
        english: An oloroso from the cask and some pork belly.
        responses:
          - target: Es seco, ¿le va bien?
            meaning: It’s dry, is that all right?
          - target: Se lo pongo en papel.
            meaning: I’ll serve it on paper.
      buleria-they-singing:
        isSmallTalk: true
        target: ¿Eso que cantan son bulerías?
        english: Is that a bulería they’re singing?
        responses:
          - target: Sí, lo más típico de Jerez.
            meaning: Yes, as Jerez as it gets.
          - target: No, es una soleá.
            meaning: No, it’s a soleá.
  abastos:
    name: Mercado Central de Abastos
    englishName: Jerez Central Market
    scenario: market
    position: [36.6813, -6.1353]
    matchRadiusM: 45
    note: >-
      Jerez’s stone market is famous for its noisy fish hall. Buy churros from the kiosks outside, and greet the sellers of wild greens at
      the door.
    phrases:
      bottle-aged-sherry-vinegar:
        target: Una botella de vinagre de Jerez reserva.
        english: A bottle of aged sherry vinegar.
        responses:
          - target: Con unas gotas basta.
            meaning: A few drops are enough.
          - target: ¿Seco o el más dulce?
            meaning: Dry, or the sweeter one?
      king-prawns-sanlucar:
        target: ¿Los langostinos son de Sanlúcar?
        english: Are the king prawns from Sanlúcar?
        responses:
          - target: Sí, mire la cola azul.
            meaning: Yes, look at the blue tail.
          - target: Estos no; aquellos sí.
            meaning: Not these; those are.
      what-tagarninas:
        target: ¿Qué son las tagarninas?
        english: What are tagarninas?
        responses:
          - target: Un cardo del campo.
            meaning: A wild thistle.
          - target: Se guisan con huevo.
            meaning: They’re stewed with egg.
      take-kiosk-churros-cafe:
        target: ¿Puedo llevar los churros del quiosco al café?
        english: Can I take the kiosk’s churros to the café?
        responses:
          - target: Sí, todo el mundo lo hace.
            meaning: Yes, everyone does.
          - target: Sí, pidiendo allí la bebida.
            meaning: Yes, if you order your drink there.
  station:
    name: Jerez Station
    localName: Estación de Jerez de la Frontera
    scenario: train_station
    position: [36.68, -6.1266]
    matchRadiusM: 130
    note: >-
      The tiled station is worth a look in itself, and buses leave from next door. Sanlúcar and the white villages have no railway, so ask
      for “la estación de autobuses” for those. For Cádiz, say whether you want the Cercanías or the faster Media Distancia, as tickets
      differ.
    phrases:
      how-get-sanlucar-here:
        target: ¿Cómo voy a Sanlúcar desde aquí?
        english: How do I get to Sanlúcar from here?
        responses:
          - target: En autobús, ahí al lado.
            meaning: By bus, just next door.
          - target: Tren no hay; son unos cuarenta minutos.
            meaning: There’s no train; it’s about forty minutes.
      train-stop-jerez-airport:
        target: ¿Este tren para en el aeropuerto de Jerez?
        english: Does this train stop at Jerez airport?
        responses:
          - target: Este sí.
            meaning: This one does.
          - target: No, solo paran algunos.
            meaning: No, only some do.
      transport-circuit-motorbike-race:
        target: ¿Hay transporte al circuito para el Gran Premio de motos?
        english: Is there transport to the circuit for the motorcycle Grand Prix?
        responses:
          - target: Sí, lanzaderas desde la plaza.
            meaning: Yes, shuttles from the square.
          - target: Solo ese fin de semana.
            meaning: Only on that weekend.
      platform-tiles-triana:
        isSmallTalk: true
        target: ¿Los azulejos del andén son de Triana?
        english: Are the platform tiles from Triana?
        responses:
          - target: Sí, de los años treinta.
            meaning: Yes, from the thirties.
          - target: Sí, mire también el vestíbulo.
            meaning: Yes, look at the booking hall too.
