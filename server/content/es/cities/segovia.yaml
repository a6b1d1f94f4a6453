name: Segovia
countryCode: ES
position: [40.9481, -4.1184]
radiusKm: 13
venues:
  acueducto:
    name: Acueducto de Segovia
    englishName: Aqueduct of Segovia
    kind: Monument
    scenario: outdoor_sight
    position: [40.948, -4.1178]
    matchRadiusM: 90
    note: >-
      The Roman aqueduct crosses an open square, with the visitor centre at its foot. Do not climb or lean things on the stones; ask staff
      for the walking route.
    phrases:
      which-steps-go-up:
        target: ¿Por qué escalera se sube para verlo desde arriba?
        english: Which steps go up for the view from above?
        responses:
          - target: Por la que está junto a la oficina de turismo.
            meaning: The ones beside the tourist office.
          - target: Por esas, hasta la muralla.
            meaning: Those, up to the wall.
      follow-where-arches-begin:
        target: ¿Se puede seguir hasta donde empiezan los arcos?
        english: Can I follow it to where the arches begin?
        responses:
          - target: Sí, un cuarto de hora cuesta arriba.
            meaning: Yes, a quarter of an hour uphill.
          - target: Sí, allí se ve el canal.
            meaning: Yes, you can see the channel there.
      where-statue-little-devil:
        target: ¿Dónde está la estatua del diablillo?
        english: Where’s the statue of the little devil?
        responses:
          - target: Subiendo la calle San Juan.
            meaning: Up Calle San Juan.
          - target: Ahí arriba, con su móvil.
            meaning: Up there, with his phone.
      really-no-mortar:
        isSmallTalk: true
        target: ¿De verdad no lleva argamasa?
        english: Is there really no mortar in it?
        responses:
          - target: Nada, solo el peso de las piedras.
            meaning: None, just the weight of the stones.
          - target: En los arcos, ni una gota.
            meaning: Not a drop in the arches.
  alcazar:
    name: Alcázar de Segovia
    englishName: Alcázar of Segovia
    kind: Castle
    scenario: museum
    position: [40.9526, -4.1326]
    matchRadiusM: 100
    note: >-
      Tickets are sold in a building beside the gardens, not at the drawbridge. Say whether you want the tower, which has a narrow spiral
      stair.
    phrases:
      palace-john-ii-tower:
        target: Palacio y torre de Juan Segundo, por favor.
        english: The palace and John II’s tower, please.
        responses:
          - target: Son ciento cincuenta y dos escalones.
            meaning: It’s a hundred and fifty-two steps.
          - target: La torre cierra si hay hielo.
            meaning: The tower closes if it’s icy.
      which-hall-all-kings:
        target: ¿Cuál es la sala con todos los reyes?
        english: Which is the hall with all the kings?
        responses:
          - target: La grande, tras el dormitorio.
            meaning: The big one, after the bedchamber.
          - target: Siga; están junto al techo.
            meaning: Carry on; they’re up by the ceiling.
      where-look-ship:
        target: ¿Desde dónde se ve el Alcázar con forma de barco?
        english: Where do I go to see the Alcázar looking like a ship?
        responses:
          - target: Desde la pradera de San Marcos.
            meaning: From San Marcos meadow.
          - target: Desde abajo, junto al río.
            meaning: From below, by the river.
      inspire-snow-white-castle:
        isSmallTalk: true
        target: ¿Inspiró el castillo de Blancanieves?
        english: Did it inspire Snow White’s castle?
        responses:
          - target: Eso se dice.
            meaning: So it’s said.
          - target: No está probado, pero se parece.
            meaning: It isn’t proven, but it looks like it.
  catedral:
    name: Catedral de Segovia
    englishName: Segovia Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [40.9503, -4.1255]
    matchRadiusM: 70
    note: >-
      The late Gothic cathedral is known as “la Dama”, the lady. Its tower is seen on guided climbs; the nave is bitterly cold in winter.
    phrases:
      tower-climb-go-through:
        target: ¿La subida a la torre pasa por la casa del campanero?
        english: Does the tower climb go through the bell-ringer’s home?
        responses:
          - target: Sí, vivía allí con su familia.
            meaning: Yes, he lived there with his family.
          - target: Sí, ahí se descansa.
            meaning: Yes, that’s where you rest.
      cloister-brought-old-cathedral:
        isSmallTalk: true
        target: ¿Trajeron el claustro de la catedral antigua?
        english: Was the cloister brought from the old cathedral?
        responses:
          - target: Sí, desde al lado del Alcázar.
            meaning: Yes, from beside the Alcázar.
          - target: Sí, lo desmontaron entero.
            meaning: Yes, they took it all apart.
      keep-first-book-printed:
        isSmallTalk: true
        target: ¿Guardan el primer libro impreso en España?
        english: Do you keep the first book printed in Spain?
        responses:
          - target: Sí, en el archivo.
            meaning: Yes, in the archive.
          - target: Sí, pero no suele exponerse.
            meaning: Yes, but it isn’t usually displayed.
      why-called-lady:
        isSmallTalk: true
        target: ¿Por qué la llaman la Dama?
        english: Why is it called the Lady?
        responses:
          - target: Por lo elegante que es.
            meaning: Because it’s so elegant.
          - target: Es la dama de las catedrales.
            meaning: It’s the lady of cathedrals.
  vera-cruz:
    name: Iglesia de la Vera Cruz
    englishName: Church of the True Cross
    kind: Church
    scenario: place_of_worship
    position: [40.9558, -4.1323]
    matchRadiusM: 45
    note: >-
      This twelve-sided Romanesque church stands alone below the Alcázar. It belongs to the Order of Malta; bring coins and check that it is
      open before walking down.
    phrases:
      time-before-closing:
        target: ¿Nos da tiempo a ver la iglesia antes de que cierre?
        english: Do we have time to see the church before you close?
        responses:
          - target: Sí, es pequeña. Pasen.
            meaning: Yes, it’s small. Come in.
          - target: Estoy cerrando ya. Vuelvan por la tarde.
            meaning: I’m just closing. Come back in the afternoon.
      go-up-into-central:
        target: ¿Se puede subir al templete del centro?
        english: Can I go up into the central shrine?
        responses:
          - target: Sí, por la escalera doble.
            meaning: Yes, by the double stairs.
          - target: Sí, allí velaban las armas.
            meaning: Yes, knights kept vigil there.
      templars-build:
        isSmallTalk: true
        target: ¿La construyeron los templarios?
        english: Did the Templars build it?
        responses:
          - target: Es la tradición, pero se duda.
            meaning: That’s the tradition, but it’s doubted.
          - target: Más bien los del Santo Sepulcro.
            meaning: More likely the Order of the Holy Sepulchre.
      whose-flags:
        isSmallTalk: true
        target: ¿De quién son esas banderas?
        english: Whose are those flags?
        responses:
          - target: De la Orden de Malta.
            meaning: The Order of Malta’s.
          - target: De los caballeros que la cuidan.
            meaning: They belong to the knights who look after it.
      relic-cross-still-here:
        isSmallTalk: true
        target: ¿Sigue aquí la reliquia de la cruz?
        english: Is the relic of the Cross still here?
        responses:
          - target: No, está en Zamarramala.
            meaning: No, it’s in Zamarramala.
          - target: Se la llevaron al pueblo de arriba.
            meaning: It was taken to the village above.
  casa-de-moneda:
    name: Real Casa de Moneda
    englishName: Royal Mint of Segovia
    scenario: museum
    position: [40.9542, -4.1283]
    matchRadiusM: 65
    note: >-
      Philip II’s water-powered mint stands by the river Eresma. The walk back to town is steep, so ask staff for the gentlest way.
    phrases:
      waterwheels-turning-today:
        target: ¿Giran hoy las ruedas de agua?
        english: Are the waterwheels turning today?
        responses:
          - target: Sí, las ve desde el canal.
            meaning: Yes, you can see them from the channel.
          - target: No, el río baja con poca agua.
            meaning: No, the river is too low.
      children-strike-coin:
        target: ¿Pueden los niños acuñar una moneda?
        english: Can the children strike a coin?
        responses:
          - target: En los talleres, sí.
            meaning: In the workshops, yes.
          - target: Hoy no hay demostración.
            meaning: There’s no demonstration today.
      el-parral-monastery-close:
        target: ¿El monasterio del Parral queda cerca?
        english: Is El Parral monastery close?
        responses:
          - target: Cruzando el puente.
            meaning: Over the bridge.
          - target: Sí, pero abre pocas horas.
            meaning: Yes, but it opens only briefly.
      coins-bear-aqueduct:
        isSmallTalk: true
        target: ¿Las monedas llevaban el acueducto?
        english: Did the coins bear the aqueduct?
        responses:
          - target: Sí, era la marca de Segovia.
            meaning: Yes, it was Segovia’s mint mark.
          - target: Sí, búsquelo con la lupa.
            meaning: Yes, look for it with the magnifier.
  machado:
    name: Casa-Museo de Antonio Machado
    englishName: Antonio Machado House Museum
    kind: Historic House
    scenario: museum
    position: [40.9515, -4.1262]
    matchRadiusM: 30
    note: >-
      The poet lodged in this modest boarding house from 1919 to 1932. Rooms are tiny, so wait in the garden until you are called.
    phrases:
      next-visit:
        target: ¿Cuándo empieza la próxima visita a la casa?
        english: When does the next visit to the house start?
        responses:
          - target: En diez minutos. Espere en el jardín.
            meaning: In ten minutes. Wait in the garden.
          - target: Puede subir ya con la audioguía.
            meaning: You can go up now with the audio guide.
      which-machado-room:
        target: ¿Cuál era el cuarto de Machado?
        english: Which was Machado’s room?
        responses:
          - target: El último del pasillo.
            meaning: The last one along the corridor.
          - target: El del fondo, con la cama de hierro.
            meaning: The end one, with the iron bed.
      his-poems-bilingual-edition:
        target: ¿Tienen sus poemas en edición bilingüe?
        english: Do you have his poems in a bilingual edition?
        responses:
          - target: Mire en la librería del patio.
            meaning: Look in the courtyard bookshop.
          - target: Solo en español.
            meaning: Only in Spanish.
      stove-his:
        isSmallTalk: true
        target: ¿Esa estufa era suya?
        english: Was that stove his?
        responses:
          - target: Sí, pasaba mucho frío.
            meaning: Yes, he felt the cold badly.
          - target: Sí, se la regaló su hermano.
            meaning: Yes, his brother gave it to him.
      what-he-teach-segovia:
        isSmallTalk: true
        target: ¿De qué daba clase en Segovia?
        english: What did he teach in Segovia?
        responses:
          - target: De francés, en el instituto.
            meaning: French, at the secondary school.
          - target: De francés, aunque era poeta.
            meaning: French, though he was a poet.
  candido:
    name: Mesón de Cándido
    scenario: restaurant
    position: [40.9476, -4.1179]
    matchRadiusM: 25
    note: >-
      This inn under the aqueduct made a ceremony of carving suckling pig with a plate. Book, come at lunchtime and ask when the next
      carving will be.
    phrases:
      window-facing-aqueduct:
        target: ¿Tiene alguna mesa con vistas al acueducto?
        english: Do you have a table with a view of the aqueduct?
        responses:
          - target: Me queda una mesa pequeña.
            meaning: I have one small table left.
          - target: Esas se reservan con tiempo.
            meaning: Those get booked well ahead.
      when-carve-suckling-pig:
        target: ¿Cuándo parten el cochinillo con el plato?
        english: When do you carve the suckling pig with the plate?
        responses:
          - target: Ahora, en el comedor de arriba.
            meaning: Now, in the upstairs dining room.
          - target: Les aviso cuando salga.
            meaning: I’ll tell you when it comes out.
      la-granja-butter-beans:
        target: Judiones de La Granja de primero.
        english: La Granja butter beans to start.
        responses:
          - target: Con una ración para los dos tienen bastante.
            meaning: One portion between the two of you is plenty.
          - target: Llevan oreja y chorizo.
            meaning: They have pig’s ear and chorizo in them.
      why-smash-plate-afterwards:
        isSmallTalk: true
        target: ¿Por qué rompen el plato después?
        english: Why do you smash the plate afterwards?
        responses:
          - target: Para que vean que es de verdad.
            meaning: To show that it’s a real one.
          - target: Un día se cayó y quedó la costumbre.
            meaning: It fell one day and the custom stuck.
  jose-maria:
    name: Restaurante José María
    scenario: restaurant
    position: [40.9504, -4.1228]
    matchRadiusM: 30
    note: >-
      Locals crowd the front bar for wine and tapas, while the dining rooms serve suckling pig. Push politely through to the desk and give
      your booking name.
    phrases:
      suckling-pig-prefer-ribs:
        target: Del cochinillo, prefiero la parte de las costillas.
        english: For my suckling pig, I’d prefer the ribs.
        responses:
          - target: Es la más crujiente.
            meaning: That’s the crispiest part.
          - target: Lo intento, según salga.
            meaning: I’ll try, depending how it’s carved.
      eat-skin-too:
        target: ¿Se come también la piel?
        english: Do you eat the skin too?
        responses:
          - target: Es lo mejor.
            meaning: It’s the best bit.
          - target: Claro, y con los dedos.
            meaning: Of course, and with your fingers.
      glass-ribera-own-winery:
        target: Una copa del Ribera de su propia bodega.
        english: A glass of the Ribera from your own winery.
        responses:
          - target: El de autor, muy bien.
            meaning: Our signature wine, very good.
          - target: Se la pongo con un pincho.
            meaning: I’ll serve it with a snack.
      rear-piglets-yourselves:
        isSmallTalk: true
        target: ¿Crían ustedes los cochinillos?
        english: Do you rear the piglets yourselves?
        responses:
          - target: Son de granjas de la provincia.
            meaning: They’re from farms in the province.
          - target: Sí, y todos llevan el sello de Segovia.
            meaning: Yes, and they all carry the Segovia seal.
  la-granja:
    name: Palacio Real de La Granja de San Ildefonso
    englishName: Royal Palace of La Granja
    kind: Palace
    scenario: museum
    position: [40.8975, -4.0047]
    matchRadiusM: 400
    note: >-
      The Bourbon summer palace lies a short bus ride from Segovia. Its fountains run only on set days, so check the dates before you go.
    phrases:
      which-days-fountains-play:
        target: ¿Qué días corren las fuentes?
        english: On which days do the fountains play?
        responses:
          - target: Algunos de primavera y verano.
            meaning: Certain days in spring and summer.
          - target: Este año depende del agua.
            meaning: This year it depends on the water.
      get-wet-baths-diana:
        target: ¿Nos vamos a mojar en los Baños de Diana?
        english: Will we get wet at the Baths of Diana?
        responses:
          - target: Si se ponen delante, seguro.
            meaning: If you stand in front, definitely.
          - target: Depende del viento.
            meaning: It depends on the wind.
      maze-open:
        target: ¿Está abierto el laberinto?
        english: Is the maze open?
        responses:
          - target: Sí, y cuesta salir.
            meaning: Yes, and it’s hard to get out.
          - target: Ahora lo están podando.
            meaning: It’s being clipped at the moment.
      chandeliers-glassworks:
        isSmallTalk: true
        target: ¿Las lámparas son de la fábrica de cristales?
        english: Are the chandeliers from the glassworks?
        responses:
          - target: Muchas, sí.
            meaning: Many of them, yes.
          - target: Sí, puede visitarla en el pueblo.
            meaning: Yes, you can visit it in the town.
  guiomar:
    name: Segovia-Guiomar
    scenario: train_station
    position: [40.9104, -4.0947]
    matchRadiusM: 220
    note: >-
      The high-speed station stands in fields well outside the city. Buses meet the trains and leave promptly, so go straight out to the
      stop.
    phrases:
      number-eleven-go-aqueduct:
        target: ¿El once va al acueducto?
        english: Does the number eleven go to the aqueduct?
        responses:
          - target: Sí, es el final.
            meaning: Yes, that’s the last stop.
          - target: Sí, el doce va a la estación de autobuses.
            meaning: Yes, the twelve goes to the bus station.
      bus-wait-if-train:
        target: ¿El autobús espera si el tren se retrasa?
        english: Does the bus wait if the train is late?
        responses:
          - target: Unos minutos, sí.
            meaning: For a few minutes, yes.
          - target: Si no, hay taxis.
            meaning: If not, there are taxis.
      walk-into-segovia:
        target: ¿Se puede ir andando a Segovia?
        english: Can I walk into Segovia?
        responses:
          - target: Es más de una hora.
            meaning: It’s over an hour.
          - target: No merece la pena, es carretera.
            meaning: It’s not worth it, it’s all road.
      how-long-madrid-through:
        target: ¿Cuánto se tarda a Madrid por el túnel?
        english: How long is it to Madrid through the tunnel?
        responses:
          - target: Menos de media hora.
            meaning: Under half an hour.
          - target: Muy poco, y llega a Chamartín.
            meaning: Not long, and it arrives at Chamartín.
