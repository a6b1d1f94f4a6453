name: Toledo
countryCode: ES
position: [39.8581, -4.0226]
radiusKm: 7
venues:
  catedral:
    name: Catedral de Toledo
    englishName: Toledo Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [39.8571, -4.0238]
    matchRadiusM: 80
    note: >-
      The ticket office is across the street from the visitors’ door. This is the senior church of Spain, so dress modestly and leave the
      side entrance to those who come to pray.
    phrases:
      where-transparente-altarpiece:
        target: ¿Dónde está el Transparente?
        english: Where is the Transparente altarpiece?
        responses:
          - target: Detrás del altar mayor.
            meaning: Behind the high altar.
          - target: Busque el agujero de luz en el techo.
            meaning: Look for the hole of light in the ceiling.
      el-greco-disrobing-christ:
        target: ¿El Expolio del Greco está en la sacristía?
        english: Is El Greco’s Disrobing of Christ in the sacristy?
        responses:
          - target: Sí, al fondo, de rojo.
            meaning: Yes, at the far end, in red.
          - target: Sí, y también hay un Goya.
            meaning: Yes, and there’s a Goya too.
      climb-up-see-great:
        target: ¿Se puede subir a ver la campana gorda?
        english: Can we climb up to see the great bell?
        responses:
          - target: Solo con la entrada de la torre.
            meaning: Only with the tower ticket.
          - target: Ahora la torre no se visita.
            meaning: The tower isn’t open at present.
      monstrance-carried-corpus-christi:
        isSmallTalk: true
        target: ¿Esa custodia es la que sale en el Corpus?
        english: Is that the monstrance carried at Corpus Christi?
        responses:
          - target: Esa misma.
            meaning: That very one.
          - target: Sí, una vez al año.
            meaning: Yes, once a year.
  alcazar:
    name: Alcázar de Toledo
    englishName: Alcázar of Toledo
    kind: Fortress
    scenario: museum
    position: [39.858, -4.0206]
    matchRadiusM: 90
    note: >-
      The fortress houses the Army Museum and, by a different door, the regional library. Its Civil War siege remains a sensitive subject;
      ask which floors are open.
    phrases:
      how-get-up-library:
        target: ¿Cómo subo a la cafetería de la biblioteca?
        english: How do I get up to the library café?
        responses:
          - target: Por la otra fachada, en ascensor.
            meaning: By the other side, in the lift.
          - target: Desde fuera; es gratis.
            meaning: From outside; it’s free.
      whole-alcazar-army-museum:
        target: ¿Todo el Alcázar es el Museo del Ejército?
        english: Is the whole Alcázar the Army Museum?
        responses:
          - target: Casi todo; arriba está la biblioteca.
            meaning: Nearly all; the library is at the top.
          - target: Sí, pero hay salas cerradas.
            meaning: Yes, but some rooms are closed.
      want-see-charles-v:
        target: Quería ver el patio de Carlos Quinto.
        english: I’d like to see Charles V’s courtyard.
        responses:
          - target: Suba al edificio histórico.
            meaning: Go up to the historic building.
          - target: Siga las escaleras mecánicas.
            meaning: Follow the escalators.
      office-siege-been-kept:
        isSmallTalk: true
        target: ¿Se conserva el despacho del asedio?
        english: Has the office from the siege been kept?
        responses:
          - target: Sí, con los impactos.
            meaning: Yes, with the shell damage.
          - target: Esa zona no está abierta hoy.
            meaning: That area isn’t open today.
  santo-tome:
    name: Iglesia de Santo Tomé
    englishName: Church of Santo Tomé
    kind: Church
    scenario: place_of_worship
    position: [39.8567, -4.0283]
    matchRadiusM: 35
    note: >-
      People come for a single painting, El Greco’s Burial of the Count of Orgaz. The chapel is small and guides take turns, so wait quietly
      for a gap.
    phrases:
      seven-monument-wristband:
        target: Quería la pulsera de los siete monumentos.
        english: I’d like the seven-monument wristband.
        responses:
          - target: Deme la muñeca.
            meaning: Give me your wrist.
          - target: Vale mientras no se la quite.
            meaning: It’s valid as long as you keep it on.
      burial-count-orgaz-here:
        target: ¿Aquí está El entierro del conde de Orgaz?
        english: Is The Burial of the Count of Orgaz here?
        responses:
          - target: Sí, nada más entrar.
            meaning: Yes, as soon as you go in.
          - target: Sí, sobre su propia tumba.
            meaning: Yes, above his own tomb.
      when-fewer-groups-front:
        target: ¿Cuándo hay menos grupos delante del cuadro?
        english: When are there fewer groups in front of the painting?
        responses:
          - target: A la hora de comer.
            meaning: At lunchtime.
          - target: Justo antes de cerrar.
            meaning: Just before closing.
      which-gentlemen-el-greco:
        isSmallTalk: true
        target: ¿Cuál de los caballeros es el Greco?
        english: Which of the gentlemen is El Greco?
        responses:
          - target: El que nos mira de frente.
            meaning: The one looking straight at us.
          - target: Dicen que aquel, y el niño es su hijo.
            meaning: That one, they say, and the boy is his son.
  santa-maria-la-blanca:
    name: Sinagoga de Santa María la Blanca
    englishName: Synagogue of Santa María la Blanca
    kind: Synagogue
    scenario: place_of_worship
    position: [39.8569, -4.0305]
    matchRadiusM: 35
    note: >-
      This hall of white horseshoe arches was built as a synagogue and later made a church. Ask at the gate about the “pulsera turística”, a
      wristband that also covers other Toledo monuments. Worship has ceased here, but visitors keep their voices down.
    phrases:
      wristband-entry:
        target: ¿Con la pulsera turística paso directamente?
        english: Can I go straight in with the tourist wristband?
        responses:
          - target: Sí, enséñemela un momento.
            meaning: Yes, just show it to me for a moment.
          - target: Espere a que salga este grupo.
            meaning: Wait for this group to come out.
      where-star-david:
        target: ¿Dónde está la única estrella de David?
        english: Where is the one Star of David?
        responses:
          - target: Arriba, en la yesería.
            meaning: High up, in the plasterwork.
          - target: Cuesta verla; se la señalo.
            meaning: It’s hard to spot; I’ll point it out.
      why-synagogue-church-name:
        isSmallTalk: true
        target: ¿Por qué una sinagoga tiene nombre de iglesia?
        english: Why does a synagogue have a church’s name?
        responses:
          - target: La convirtieron en el siglo quince.
            meaning: It was converted in the fifteenth century.
          - target: Es el nombre que le dieron después.
            meaning: It’s the name it was given later.
      built-muslim-craftsmen:
        isSmallTalk: true
        target: ¿La construyeron artesanos musulmanes?
        english: Was it built by Muslim craftsmen?
        responses:
          - target: Eso se cree, por el estilo.
            meaning: It’s thought so, from the style.
          - target: Sí, para la comunidad judía.
            meaning: Yes, for the Jewish community.
      pine-cones-capitals:
        isSmallTalk: true
        target: ¿Lo de los capiteles son piñas?
        english: Are those pine cones on the capitals?
        responses:
          - target: Sí, hechas de yeso.
            meaning: Yes, made of plaster.
          - target: Sí, fíjese en que varían.
            meaning: Yes, notice how they vary.
  transito:
    name: Sinagoga del Tránsito
    englishName: El Tránsito Synagogue
    kind: Synagogue
    scenario: place_of_worship
    position: [39.8558, -4.0294]
    matchRadiusM: 35
    note: >-
      Samuel ha-Leví’s synagogue houses the Sephardic Museum. Expect a security check, and ask for the English room sheets.
    phrases:
      sephardic-museum-here:
        target: ¿El Museo Sefardí está aquí dentro?
        english: Is the Sephardic Museum in here?
        responses:
          - target: Sí, en las salas laterales.
            meaning: Yes, in the side rooms.
          - target: Sí, es la misma visita.
            meaning: Yes, it’s the same visit.
      wooden-ceiling-better-seen:
        target: ¿Desde arriba se ve mejor el artesonado?
        english: Is the wooden ceiling better seen from upstairs?
        responses:
          - target: Sí, desde la galería.
            meaning: Yes, from the gallery.
          - target: Sí, y las yeserías de cerca.
            meaning: Yes, and the plasterwork up close.
      information-sephardic-surnames:
        target: ¿Tienen información sobre apellidos sefardíes?
        english: Do you have information on Sephardic surnames?
        responses:
          - target: Pregunte en la biblioteca.
            meaning: Ask in the library.
          - target: Hay algún libro en la tienda.
            meaning: There are some books in the shop.
      who-samuel-ha-levi:
        isSmallTalk: true
        target: ¿Quién fue Samuel Leví?
        english: Who was Samuel ha-Leví?
        responses:
          - target: El tesorero del rey Pedro.
            meaning: King Pedro’s treasurer.
          - target: El que pagó esta sinagoga.
            meaning: The man who paid for this synagogue.
  san-juan-de-los-reyes:
    name: Monasterio de San Juan de los Reyes
    englishName: Monastery of San Juan de los Reyes
    kind: Monastery
    scenario: place_of_worship
    position: [39.8578, -4.0316]
    matchRadiusM: 55
    note: >-
      Ferdinand and Isabella founded this Franciscan house, and friars still live here. Weddings can close the church, so ask “¿Está abierta
      la iglesia?” before paying. The cloister usually stays open; walk it quietly and take the stairs to the upper gallery.
    phrases:
      go-upper-cloister:
        target: ¿Se puede subir al claustro alto?
        english: Can I go to the upper cloister?
        responses:
          - target: Sí, por la escalera del rincón.
            meaning: Yes, by the corner staircase.
          - target: Sí, pero no hay ascensor.
            meaning: Yes, but there’s no lift.
      san-martin-bridge-nearby:
        target: ¿Queda cerca el puente de San Martín?
        english: Is San Martín bridge nearby?
        responses:
          - target: Bajando, a cinco minutos.
            meaning: Five minutes downhill.
          - target: Sí, donde la tirolina.
            meaning: Yes, where the zip line is.
      what-chains-outside-wall:
        isSmallTalk: true
        target: ¿Qué son las cadenas de la fachada?
        english: What are the chains on the outside wall?
        responses:
          - target: De cautivos cristianos liberados.
            meaning: From freed Christian captives.
          - target: Las trajeron de la guerra de Granada.
            meaning: They were brought from the Granada war.
      catholic-monarchs-going-buried:
        isSmallTalk: true
        target: ¿Los Reyes Católicos iban a ser enterrados aquí?
        english: Were the Catholic Monarchs going to be buried here?
        responses:
          - target: Sí, pero eligieron Granada.
            meaning: Yes, but they chose Granada.
          - target: Esa era la idea.
            meaning: That was the idea.
  museo-del-greco:
    name: Museo del Greco
    englishName: El Greco Museum
    scenario: museum
    position: [39.8559, -4.0288]
    matchRadiusM: 35
    note: >-
      The museum recreates a house of El Greco’s time in the Jewish quarter. Enter through the garden, and do not expect the Orgaz painting,
      which is in Santo Tomé.
    phrases:
      sephardic-joint-ticket:
        target: ¿Hay entrada conjunta con el Museo Sefardí?
        english: Is there a joint ticket with the Sephardic Museum?
        responses:
          - target: Sí, y lo tiene aquí al lado.
            meaning: Yes, and it’s just next door.
          - target: Hoy no le hace falta, la entrada es gratis.
            meaning: You don’t need it today, entry is free.
      twelve-apostles-together:
        target: ¿Están los doce apóstoles juntos?
        english: Are the twelve apostles together?
        responses:
          - target: Sí, en una sala larga.
            meaning: Yes, in one long room.
          - target: Falta uno, que está prestado.
            meaning: One is missing, on loan.
      looking-view-plan-toledo:
        target: Busco la Vista y plano de Toledo.
        english: I’m looking for the View and Plan of Toledo.
        responses:
          - target: En el piso de arriba.
            meaning: On the upper floor.
          - target: Pasados los apóstoles.
            meaning: Past the apostles.
      el-greco-live-house:
        isSmallTalk: true
        target: ¿Vivió el Greco en esta casa?
        english: Did El Greco live in this house?
        responses:
          - target: No, es una recreación.
            meaning: No, it’s a recreation.
          - target: No, vivía muy cerca.
            meaning: No, he lived very close by.
      what-caves-garden:
        isSmallTalk: true
        target: ¿Qué son las cuevas del jardín?
        english: What are the caves in the garden?
        responses:
          - target: Sótanos de un palacio judío.
            meaning: The cellars of a Jewish palace.
          - target: Antiguos almacenes; puede bajar.
            meaning: Old storerooms; you can go down.
  cristo-de-la-luz:
    name: Mezquita del Cristo de la Luz
    englishName: Mosque of Cristo de la Luz
    kind: Monument
    scenario: museum
    position: [39.8606, -4.0243]
    matchRadiusM: 35
    note: >-
      This tiny mosque from the year 999 later gained a church apse. The approach is steep; the attendant will point you to the garden and
      its view.
    phrases:
      garden-access:
        target: ¿Por dónde se pasa al jardín de la mezquita?
        english: Which way is it to the mosque’s garden?
        responses:
          - target: Por aquí al lado. Al fondo está el mirador.
            meaning: Just along here. The viewpoint is at the far end.
          - target: Primero tiene que sacar la entrada.
            meaning: You need to get a ticket first.
      see-roman-road:
        target: ¿Se ve la calzada romana?
        english: Can you see the Roman road?
        responses:
          - target: Sí, junto a la entrada.
            meaning: Yes, by the entrance.
          - target: Son esas losas grandes.
            meaning: It’s those big slabs.
      really-over-thousand-years:
        isSmallTalk: true
        target: ¿De verdad tiene más de mil años?
        english: Is it really over a thousand years old?
        responses:
          - target: Sí, la fecha está en la fachada.
            meaning: Yes, the date is on the front.
          - target: Sí, es de la época del califato.
            meaning: Yes, it’s from the time of the caliphate.
      nine-vaults-all-different:
        isSmallTalk: true
        target: ¿Las nueve bóvedas son diferentes?
        english: Are the nine vaults all different?
        responses:
          - target: Todas, mire hacia arriba.
            meaning: All of them, look up.
          - target: Sí, imitan las de Córdoba.
            meaning: Yes, they copy those in Córdoba.
      what-white-stone-street:
        isSmallTalk: true
        target: ¿Qué marca la piedra blanca de la calle?
        english: What does the white stone in the street mark?
        responses:
          - target: Donde se arrodilló el caballo del rey.
            meaning: Where the king’s horse knelt.
          - target: Una leyenda de la conquista.
            meaning: A legend of the conquest.
  santa-cruz:
    name: Museo de Santa Cruz
    englishName: Santa Cruz Museum
    scenario: museum
    position: [39.8597, -4.0203]
    matchRadiusM: 55
    note: >-
      A Renaissance hospital just below Zocodover holds art, tiles and archaeology. Exhibitions move things around, so ask the attendant
      where the El Grecos are.
    phrases:
      where-put-el-greco:
        target: ¿Dónde han puesto la Inmaculada del Greco?
        english: Where have you put El Greco’s Immaculate Conception?
        responses:
          - target: En el crucero.
            meaning: In the crossing.
          - target: Ahora está en otra exposición.
            meaning: It’s in another exhibition now.
      how-reach-covarrubias-staircase:
        target: ¿Por dónde se llega a la escalera de Covarrubias?
        english: How do I reach the Covarrubias staircase?
        responses:
          - target: Por el claustro.
            meaning: Through the cloister.
          - target: Salga al patio, a la derecha.
            meaning: Go out to the courtyard, on the right.
      talavera-pottery:
        target: ¿Tienen cerámica de Talavera?
        english: Do you have Talavera pottery?
        responses:
          - target: Sí, en la planta alta.
            meaning: Yes, on the upper floor.
          - target: Mucha, y también portuguesa.
            meaning: Lots, and Portuguese too.
      hospital-orphans:
        isSmallTalk: true
        target: ¿Esto era un hospital de huérfanos?
        english: Was this a hospital for orphans?
        responses:
          - target: Sí, lo fundó el cardenal Mendoza.
            meaning: Yes, Cardinal Mendoza founded it.
          - target: Sí, para niños abandonados.
            meaning: Yes, for abandoned children.
  santo-tome-mazapan:
    name: Confitería Santo Tomé
    scenario: bakery
    position: [39.8571, -4.0276]
    matchRadiusM: 30
    note: >-
      This family firm has made Toledo marzipan since 1856. You can buy single pieces, so point and ask; everything is based on almonds.
    phrases:
      six-little-marzipan-figures:
        target: Seis figuritas de mazapán.
        english: Six little marzipan figures.
        responses:
          - target: ¿Solas o rellenas de yema?
            meaning: Plain or filled with egg yolk?
          - target: Le pongo formas distintas.
            meaning: I’ll give you different shapes.
      how-long-fresh-marzipan:
        target: ¿Cuánto dura el mazapán fresco?
        english: How long does fresh marzipan keep?
        responses:
          - target: Unas semanas, bien cerrado.
            meaning: A few weeks, well sealed.
          - target: Mejor cómalo pronto, que se endurece.
            meaning: Best eat it soon, it hardens.
      two-pine-nuts:
        target: Dos de esas con piñones.
        english: Two of those with pine nuts.
        responses:
          - target: Las empiñonadas, muy bien.
            meaning: The empiñonadas, very good.
          - target: ¿Son para comer ahora?
            meaning: Do you want them to eat now?
      why-marzipan-eel:
        isSmallTalk: true
        target: ¿Por qué hay una anguila de mazapán?
        english: Why is there a marzipan eel?
        responses:
          - target: Es lo típico de Navidad.
            meaning: It’s the Christmas tradition.
          - target: Por las que había en el Tajo.
            meaning: After the ones once found in the Tagus.
  ludena:
    name: Bar Ludeña
    scenario: tapas_bar
    position: [39.8582, -4.0219]
    matchRadiusM: 25
    note: >-
      This small old bar is the place for “carcamusas”, Toledo’s pork stew. Squeeze in at the counter for a tapa, or ask for a table in the
      little square.
    phrases:
      dish-carcamusas:
        target: Una cazuela de carcamusas.
        english: A dish of carcamusas.
        responses:
          - target: Con pan para mojar.
            meaning: With bread for dipping.
          - target: ¿Tapa o ración entera?
            meaning: A tapa or a full portion?
      what-meat-stew-peas:
        target: ¿Qué carne lleva ese guiso con guisantes?
        english: What meat is in that stew with peas?
        responses:
          - target: Magro de cerdo con tomate.
            meaning: Lean pork with tomato.
          - target: Cerdo, y pica una pizca.
            meaning: Pork, and it’s a touch spicy.
      toledo-style-partridge:
        target: ¿Tienen perdiz a la toledana?
        english: Do you have Toledo-style partridge?
        responses:
          - target: Sí, estofada.
            meaning: Yes, stewed.
          - target: Hoy no la hemos hecho.
            meaning: We haven’t made it today.
      la-mancha-red-manchego:
        target: Un tinto de La Mancha y queso manchego.
        english: A La Mancha red and some Manchego.
        responses:
          - target: ¿Curado o semicurado?
            meaning: Mature or medium?
          - target: Le corto unos triángulos.
            meaning: I’ll cut you a few wedges.
  parador:
    name: Parador de Toledo
    scenario: hotel
    position: [39.8476, -4.0239]
    matchRadiusM: 80
    note: >-
      The parador stands across the river, with the whole city spread below its terrace. Non-residents are welcome in the café; ask
      reception to ring for a taxi back.
    phrases:
      only-come-see-toledo:
        target: Venimos solo a ver Toledo desde la terraza.
        english: We’ve only come to see Toledo from the terrace.
        responses:
          - target: Pasen a la cafetería.
            meaning: Go through to the café.
          - target: Las mesas son solo para clientes.
            meaning: The tables are for customers only.
      balcony-face-cathedral:
        target: ¿Desde mi balcón se ve la catedral?
        english: Can I see the cathedral from my balcony?
        responses:
          - target: Sí, y también el Alcázar.
            meaning: Yes, and the Alcázar too.
          - target: Con vistas hay un suplemento.
            meaning: There’s a supplement for the view.
      walk-down-old-town:
        target: ¿Se puede bajar a pie al casco histórico?
        english: Can I walk down to the old town?
        responses:
          - target: Son unos cuarenta y cinco minutos.
            meaning: It’s about forty-five minutes.
          - target: De noche no se lo recomiendo.
            meaning: I wouldn’t recommend it at night.
      what-time-monuments-lit:
        target: ¿A qué hora iluminan los monumentos?
        english: What time are the monuments lit up?
        responses:
          - target: En cuanto oscurece.
            meaning: As soon as it’s dark.
          - target: Al anochecer; desde aquí se ve todo.
            meaning: At dusk; you see it all from here.
  station:
    name: Toledo Station
    localName: Estación de Toledo
    scenario: train_station
    position: [39.8623, -4.0112]
    matchRadiusM: 120
    note: >-
      The neo-Mudéjar station is the end of the line from Madrid. Seats are reserved and evening trains sell out, so book your return in
      advance.
    phrases:
      which-bus-goes-up:
        target: ¿Qué autobús sube a Zocodover?
        english: Which bus goes up to Zocodover?
        responses:
          - target: El cinco, saliendo a la derecha.
            meaning: The five, to the right as you leave.
          - target: Ese de ahí es el turístico, más caro.
            meaning: That one’s the tourist bus, which costs more.
      take-earlier-train-back:
        target: ¿Puedo adelantar la vuelta a Atocha?
        english: Can I take an earlier train back to Atocha?
        responses:
          - target: Queda sitio en el de las cinco.
            meaning: There’s room on the five o’clock.
          - target: Van todos completos.
            meaning: They’re all full.
      where-escalators-old-town:
        target: ¿Dónde están las escaleras mecánicas que suben al casco histórico?
        english: Where are the escalators to the old town?
        responses:
          - target: Cruzando el río.
            meaning: Across the river.
          - target: Pasado el puente, a diez minutos.
            meaning: Past the bridge, ten minutes away.
      go-back-madrid-andalusia:
        target: ¿Para ir a Andalucía hay que volver a Madrid?
        english: Do I have to go back to Madrid for Andalusia?
        responses:
          - target: Sí, no hay otra línea.
            meaning: Yes, there’s no other line.
          - target: En tren, sí.
            meaning: By train, yes.
