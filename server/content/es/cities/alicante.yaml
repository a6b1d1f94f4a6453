name: Alicante
countryCode: ES
position: [38.3452, -0.481]
radiusKm: 13
venues:
  santa-barbara:
    name: Castillo de Santa Bárbara
    englishName: Santa Bárbara Castle
    kind: Castle
    scenario: museum
    position: [38.349, -0.478]
    matchRadiusM: 220
    note: >-
      The castle crowns Mount Benacantil, and a lift runs up inside the rock from opposite the beach. Ask about the queue, and carry water
      if you walk.
    phrases:
      lift-tunnel-opposite-postiguet:
        target: ¿El túnel del ascensor está frente al Postiguet?
        english: Is the lift tunnel opposite Postiguet beach?
        responses:
          - target: Sí, cruzando la avenida.
            meaning: Yes, across the avenue.
          - target: Sí, pero hoy no funciona.
            meaning: Yes, but it isn’t running today.
      where-see-face-rock:
        target: ¿Desde dónde se ve la Cara del Moro?
        english: Where can I get a view of the Cara del Moro, the face in the rock?
        responses:
          - target: Desde la playa, de perfil.
            meaning: From the beach, in profile.
          - target: Desde aquí no, estamos encima.
            meaning: Not from here, we’re on top of it.
      walk-down-santa-cruz:
        target: ¿Se puede bajar andando al barrio de Santa Cruz?
        english: Can I walk down to the Santa Cruz quarter?
        responses:
          - target: Sí, siguiendo la muralla.
            meaning: Yes, following the wall.
          - target: Sí, por el parque; hay escaleras.
            meaning: Yes, through the park; there are steps.
      island-tabarca:
        isSmallTalk: true
        target: ¿Aquella isla es Tabarca?
        english: Is that island Tabarca?
        responses:
          - target: Sí, la plana del fondo.
            meaning: Yes, the flat one in the distance.
          - target: No, eso es el cabo.
            meaning: No, that’s the headland.
  marq:
    name: MARQ
    localName: Museo Arqueológico de Alicante
    englishName: Alicante Archaeological Museum
    scenario: museum
    position: [38.3537, -0.4763]
    matchRadiusM: 75
    note: >-
      The archaeology museum fills an old hospital and is known simply as “el MARQ”. Ask at the desk whether the visiting exhibition needs a
      timed ticket, and see the permanent halls while you wait for your slot.
    phrases:
      ticket-valid-lucentum-ruins:
        target: ¿La entrada vale para las ruinas de Lucentum?
        english: Is the ticket valid for the Lucentum ruins?
        responses:
          - target: Hay una conjunta.
            meaning: There’s a joint one.
          - target: Se paga allí; vaya en tranvía.
            meaning: You pay there; go by tram.
      which-international-exhibition-year:
        target: ¿Qué exposición internacional tienen este año?
        english: Which international exhibition is on this year?
        responses:
          - target: La del cartel de la entrada.
            meaning: The one on the poster at the entrance.
          - target: La próxima abre en primavera.
            meaning: The next opens in spring.
      where-roman-ship-amphorae:
        target: ¿Dónde está el barco romano con las ánforas?
        english: Where’s the Roman ship with the amphorae?
        responses:
          - target: En la sala de arqueología submarina.
            meaning: In the underwater archaeology room.
          - target: En la nave central.
            meaning: In the central hall.
      looking-bronze-hand-sword:
        target: Busco la mano de bronce con la espada.
        english: I’m looking for the bronze hand with the sword.
        responses:
          - target: Con las piezas romanas.
            meaning: With the Roman pieces.
          - target: Tiene su propia vitrina.
            meaning: It has its own case.
  maca:
    name: Museo de Arte Contemporáneo de Alicante
    englishName: Alicante Museum of Contemporary Art
    scenario: museum
    position: [38.3464, -0.4796]
    matchRadiusM: 30
    note: >-
      The MACA grew from the collection of the local artist Eusebio Sempere. It is quiet and cool; greet the desk and leave large bags there.
    phrases:
      which-floor-sempere:
        target: ¿En qué planta está Sempere?
        english: Which floor is Sempere on?
        responses:
          - target: En la de arriba del todo.
            meaning: The very top one.
          - target: Suba y vaya bajando.
            meaning: Go up and work down.
      work-juana-frances:
        target: ¿Tienen obra de Juana Francés?
        english: Do you have work by Juana Francés?
        responses:
          - target: Sí, una sala entera.
            meaning: Yes, a whole room.
          - target: Sí, era de Alicante.
            meaning: Yes, she was from Alicante.
      rod-sculptures-move:
        isSmallTalk: true
        target: ¿Esas esculturas de varillas se mueven?
        english: Do those rod sculptures move?
        responses:
          - target: Algunas giran.
            meaning: Some of them turn.
          - target: Muévase usted y verá el efecto.
            meaning: Move yourself and you’ll see the effect.
      building-granary:
        isSmallTalk: true
        target: ¿Este edificio era un granero?
        english: Was this building a granary?
        responses:
          - target: La parte antigua, sí.
            meaning: The old part was.
          - target: Sí, y luego cárcel y escuela.
            meaning: Yes, and later a prison and a school.
  santa-maria:
    name: Basílica de Santa María
    englishName: Basilica of Saint Mary
    kind: Basilica
    scenario: place_of_worship
    position: [38.3462, -0.4792]
    matchRadiusM: 30
    note: >-
      Alicante’s oldest church stands on the site of the main mosque. Weddings are frequent, so ask “¿Se puede visitar ahora?” at the door,
      and cover up if you have come from Postiguet beach just below.
    phrases:
      see-gilded-altar-before:
        target: ¿Podemos ver el altar dorado antes de la boda?
        english: May we see the gilded altar before the wedding?
        responses:
          - target: Rápido, tienen diez minutos.
            meaning: Quickly, you have ten minutes.
          - target: Mejor vuelvan por la tarde.
            meaning: Better come back this afternoon.
      oldest-church-alicante:
        isSmallTalk: true
        target: ¿Es la iglesia más antigua de Alicante?
        english: Is this the oldest church in Alicante?
        responses:
          - target: Sí, se hizo sobre la mezquita.
            meaning: Yes, it was built over the mosque.
          - target: Sí, aunque la portada es barroca.
            meaning: Yes, though the doorway is Baroque.
      why-two-towers-different:
        isSmallTalk: true
        target: ¿Por qué son distintas las dos torres?
        english: Why are the two towers different?
        responses:
          - target: Son de siglos diferentes.
            meaning: They’re from different centuries.
          - target: Una tiene forma de ele.
            meaning: One is L-shaped.
      marks-wall-cannon-fire:
        isSmallTalk: true
        target: ¿Esas marcas del muro son de cañonazos?
        english: Are those marks in the wall from cannon fire?
        responses:
          - target: Sí, de un bombardeo desde el mar.
            meaning: Yes, from a naval bombardment.
          - target: Algunas sí.
            meaning: Some of them are.
  hogueras:
    name: Museo de Hogueras
    englishName: Bonfire Festival Museum
    scenario: museum
    position: [38.3463, -0.4839]
    matchRadiusM: 30
    note: >-
      This small museum on the Rambla keeps figures spared from Alicante’s midsummer bonfires. Do not call the festival Fallas; here it is
      Hogueras, or Fogueres in Valencian.
    phrases:
      photos-with-figures:
        target: ¿Podemos hacernos una foto con las figuras?
        english: Can we have a photo with the figures?
        responses:
          - target: Sí, pero sin tocarlas, que son muy frágiles.
            meaning: Yes, but don’t touch them, they’re very fragile.
          - target: Desde aquí, sin acercarse más.
            meaning: From here, without going any closer.
      where-midday-firecrackers-let:
        target: ¿Dónde se disparan las mascletás?
        english: Where are the “mascletà” firecracker displays held?
        responses:
          - target: En la plaza de los Luceros.
            meaning: In Plaza de los Luceros.
          - target: En Luceros, a las dos.
            meaning: At Luceros, at two.
      how-hogueras-differ-fallas:
        isSmallTalk: true
        target: ¿En qué se diferencian las Hogueras de las Fallas?
        english: How do the Hogueras differ from the Fallas?
        responses:
          - target: Las nuestras son en junio.
            meaning: Ours are in June.
          - target: En el estilo, y en que hace calor.
            meaning: In style, and in the heat.
      true-firefighters-soak-crowd:
        isSmallTalk: true
        target: ¿Es verdad que los bomberos mojan al público?
        english: Is it true the firefighters soak the crowd?
        responses:
          - target: Sí, y la gente lo pide.
            meaning: Yes, and people beg for it.
          - target: Sí, lleve ropa vieja.
            meaning: Yes, wear old clothes.
      alicante-bridal-costume:
        isSmallTalk: true
        target: ¿Ese traje es el de novia alicantina?
        english: Is that the Alicante bridal costume?
        responses:
          - target: Sí, el de las reinas de la fiesta.
            meaning: Yes, the one the festival queens wear.
          - target: Sí, con su mantilla.
            meaning: Yes, with its lace mantilla.
  mercado-central:
    name: Mercado Central de Alicante
    englishName: Alicante Central Market
    scenario: market
    position: [38.3486, -0.4861]
    matchRadiusM: 60
    note: >-
      Meat is on the upper floor, with fish and fruit below. Ask “¿Quién es el último?” at a busy stall, and try the salted tuna, “mojama”.
      Shop early on Saturdays, before the square behind fills for “el tardeo”, Alicante’s afternoon of drinks.
    phrases:
      bar-jijona-nougat:
        target: Una tableta de turrón de Jijona.
        english: A bar of Jijona nougat.
        responses:
          - target: Ese es el blando.
            meaning: That’s the soft one.
          - target: ¿No quiere probar el duro?
            meaning: Won’t you try the hard one?
      little-cured-roe-tuna:
        target: Un poco de hueva y de mojama, en lonchas finas.
        english: A little cured roe and tuna, thinly sliced.
        responses:
          - target: Tómelas con almendras.
            meaning: Have them with almonds.
          - target: ¿Hueva de atún o de maruca?
            meaning: Tuna roe or ling roe?
      what-dried-nora-peppers:
        isSmallTalk: true
        target: ¿Para qué se usan las ñoras?
        english: What are the dried ñora peppers for?
        responses:
          - target: Para el sofrito del arroz.
            meaning: For the base of rice dishes.
          - target: Dan sabor y no pican.
            meaning: They add flavour and aren’t hot.
      dates-elche:
        isSmallTalk: true
        target: ¿Los dátiles son de Elche?
        english: Are the dates from Elche?
        responses:
          - target: Estos frescos, sí.
            meaning: These fresh ones are.
          - target: No, de Elche son las granadas.
            meaning: No, it’s the pomegranates that are from Elche.
  nou-manolin:
    name: Nou Manolín
    scenario: tapas_bar
    position: [38.3454, -0.4857]
    matchRadiusM: 30
    note: >-
      The ground-floor counter here is one of the most admired in Spain. Wait for a stool, order a little at a time and ask the price of
      seafood by weight.
    phrases:
      two-stools-counter-when:
        target: ¿Nos avisa cuando haya sitio para dos en la barra?
        english: Will you tell us when there’s room for two at the counter?
        responses:
          - target: Les apunto, son los terceros.
            meaning: I’ll put you down, you’re third.
          - target: Arriba tengo mesa ya.
            meaning: I have a table upstairs now.
      how-much-red-denia:
        target: ¿A cuánto está hoy la gamba roja de Denia?
        english: How much are the red Dénia prawns today?
        responses:
          - target: Va al peso, mire la pizarra.
            meaning: They’re sold by weight, see the board.
          - target: Le peso dos y le digo.
            meaning: I’ll weigh two and tell you.
      serve-fishermen-rice-counter:
        target: ¿Sirven el arroz a banda en la barra?
        english: Do you serve the fishermen’s rice at the counter?
        responses:
          - target: Sí, por raciones.
            meaning: Yes, by the portion.
          - target: Sale uno en diez minutos.
            meaning: One’s coming out in ten minutes.
      glass-fondillon-dessert:
        target: Una copa de fondillón con el postre.
        english: A glass of Fondillón with dessert.
        responses:
          - target: Buena elección, es el vino histórico de Alicante.
            meaning: Good choice, it’s Alicante’s historic wine.
          - target: Va perfecto con el turrón.
            meaning: It’s perfect with nougat.
  postiguet:
    name: Playa del Postiguet
    englishName: Postiguet Beach
    scenario: beach
    position: [38.3457, -0.4757]
    matchRadiusM: 350
    note: >-
      The town beach lies directly below the castle and is shallow and busy. Regulars come early; keep bags close and dress before crossing
      to the Explanada.
    phrases:
      where-get-boats-tabarca:
        target: ¿Dónde se cogen los barcos a Tabarca?
        english: Where do I get the boats to Tabarca?
        responses:
          - target: En el puerto, frente a la Explanada.
            meaning: In the harbour, opposite the Explanada.
          - target: Ahí detrás; salen por la mañana.
            meaning: Just behind; they leave in the morning.
      promenade-marble-waves-nearby:
        target: ¿El paseo de las olas de mármol está cerca?
        english: Is the promenade with the marble waves nearby?
        responses:
          - target: La Explanada, a cinco minutos.
            meaning: The Explanada, five minutes away.
          - target: Pasado el hotel, siga las palmeras.
            meaning: Past the hotel, follow the palms.
      bonfires-allowed-here-midsummer:
        target: ¿Se pueden hacer hogueras aquí la noche de San Juan?
        english: Are bonfires allowed here on midsummer night?
        responses:
          - target: En esta playa, no.
            meaning: Not on this beach.
          - target: Mire el bando del ayuntamiento.
            meaning: Check the council notice.
      when-castle-cast-its:
        isSmallTalk: true
        target: ¿A qué hora da sombra el castillo?
        english: When does the castle cast its shadow here?
        responses:
          - target: A última hora de la tarde.
            meaning: In the late afternoon.
          - target: En verano, muy tarde.
            meaning: In summer, very late.
  luceros:
    name: Luceros
    scenario: metro_bus
    position: [38.346, -0.4907]
    matchRadiusM: 70
    note: >-
      Coastal trams start underground at Plaza de los Luceros. Fares go by zone, and lines share the platform, so check the front of the
      tram.
    phrases:
      which-tram-goes-benidorm:
        target: ¿Qué tranvía va a Benidorm?
        english: Which tram goes to Benidorm?
        responses:
          - target: La línea uno.
            meaning: Line one.
          - target: El uno; tarda más de una hora.
            meaning: Number one; it takes over an hour.
      change-altea:
        target: ¿Para Altea tengo que cambiar?
        english: Do I have to change for Altea?
        responses:
          - target: Sí, en Benidorm, a la nueve.
            meaning: Yes, at Benidorm, to line nine.
          - target: Sí, con el mismo billete.
            meaning: Yes, on the same ticket.
      two-san-juan-beach:
        target: Dos para la playa de San Juan.
        english: Two for San Juan beach.
        responses:
          - target: Cojan el tres o el cuatro.
            meaning: Take line three or four.
          - target: Es una sola zona.
            meaning: It’s just one zone.
      stop-villajoyosa:
        target: ¿Este para en Villajoyosa?
        english: Does this one stop at Villajoyosa?
        responses:
          - target: Sí, pero la parada viene en valenciano.
            meaning: Yes, but the stop is listed in Valencian.
          - target: No, este acaba en El Campello.
            meaning: No, this one ends at El Campello.
  station:
    name: Alicante Terminal
    localName: Alacant Terminal
    scenario: train_station
    position: [38.3445, -0.4953]
    matchRadiusM: 170
    note: >-
      The main-line station is signed with the Valencian name Alacant. Trains for the resorts to the north do not leave from here; use the
      tram at Luceros.
    phrases:
      how-get-coastal-tram:
        target: ¿Cómo llego al tranvía de la costa?
        english: How do I get to the coastal tram?
        responses:
          - target: Recto por la avenida, hasta Luceros.
            meaning: Straight down the avenue to Luceros.
          - target: Son cinco minutos a pie.
            meaning: It’s five minutes on foot.
      which-elche-stop-palm:
        target: ¿Qué parada de Elche queda junto al palmeral?
        english: Which Elche stop is by the palm grove?
        responses:
          - target: Elche Parque.
            meaning: Elche Parque.
          - target: La primera de las dos del centro.
            meaning: The first of the two central ones.
      murcia-local-train-go:
        target: ¿El Cercanías de Murcia pasa por Orihuela?
        english: Does the Murcia local train go through Orihuela?
        responses:
          - target: Sí, para allí.
            meaning: Yes, it stops there.
          - target: Sí, después de Elche.
            meaning: Yes, after Elche.
      alacant-alicante-same-station:
        target: ¿Alacant y Alicante son la misma estación?
        english: Are Alacant and Alicante the same station?
        responses:
          - target: Sí, es en valenciano.
            meaning: Yes, it’s the Valencian form.
          - target: Sí, está usted en ella.
            meaning: Yes, you’re in it.
  airport:
    name: Alicante Airport
    localName: Aeropuerto de Alicante-Elche Miguel Hernández
    scenario: airport
    position: [38.287, -0.552]
    matchRadiusM: 1400
    note: >-
      The airport at El Altet has no railway. Public buses and holiday coaches leave from different levels, so show staff your voucher.
    phrases:
      which-level-alicante-bus:
        target: ¿En qué planta para el autobús a Alicante?
        english: Which level does the Alicante bus stop on?
        responses:
          - target: En la de salidas.
            meaning: On the departures level.
          - target: Arriba; es la línea ce seis.
            meaning: Upstairs; it’s the C6.
      where-benidorm-transfers-wait:
        target: ¿Dónde esperan los traslados a Benidorm?
        english: Where do the Benidorm transfers wait?
        responses:
          - target: Abajo, en la zona de autocares.
            meaning: Downstairs, in the coach area.
          - target: Pase antes por el mostrador de su agencia.
            meaning: Go to your operator’s desk first.
      direct-service-torrevieja:
        target: ¿Hay línea directa a Torrevieja?
        english: Is there a direct service to Torrevieja?
        responses:
          - target: Sí, cada una o dos horas.
            meaning: Yes, every hour or two.
          - target: El último ya ha salido.
            meaning: The last one has gone.
      soft-nougat-go-hand:
        target: ¿El turrón blando puede ir en el equipaje de mano?
        english: Can soft nougat go in hand luggage?
        responses:
          - target: En tableta, sí.
            meaning: As a bar, yes.
          - target: En crema cuenta como líquido.
            meaning: As a spread it counts as a liquid.
