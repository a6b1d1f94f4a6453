name: San Sebastián
localName: Donostia
countryCode: ES
position: [43.3183, -1.9812]
radiusKm: 10
venues:
  la-concha:
    name: Playa de la Concha
    englishName: La Concha Beach
    scenario: beach
    position: [43.3163, -1.988]
    matchRadiusM: 550
    note: >-
      The city is Donostia in Basque, and this beach is signed “Kontxa”. Much of the sand disappears at high tide, so ask a lifeguard before
      you settle.
    phrases:
      dry-sand-high-tide:
        target: ¿Queda arena seca con la marea alta?
        english: Is there any dry sand at high tide?
        responses:
          - target: Muy poca, junto al muro.
            meaning: Very little, by the wall.
          - target: Hoy no, hay mareas vivas.
            meaning: Not today, it’s a spring tide.
      swim-out-rafts:
        target: ¿Se puede nadar hasta las plataformas?
        english: Can we swim out to the rafts?
        responses:
          - target: Sí, si nada bien.
            meaning: Yes, if you swim well.
          - target: Solo las ponen en verano.
            meaning: They’re only put out in summer.
      where-boat-santa-clara:
        target: ¿De dónde sale el barco a Santa Clara?
        english: Where does the boat to Santa Clara island leave from?
        responses:
          - target: Del puerto, cada media hora.
            meaning: From the harbour, every half hour.
          - target: Ahora no es temporada.
            meaning: It’s out of season now.
      get-ondarreta-along-sand:
        target: ¿Se puede pasar a Ondarreta por la arena?
        english: Can I get to Ondarreta along the sand?
        responses:
          - target: Solo con marea baja.
            meaning: Only at low tide.
          - target: Vaya por el túnel del paseo.
            meaning: Go through the promenade tunnel.
  zurriola:
    name: Playa de Zurriola
    englishName: Zurriola Beach
    scenario: beach
    position: [43.3268, -1.975]
    matchRadiusM: 350
    note: >-
      This is the surfers’ beach, in the Gros district. Swimmers and boards have separate zones, so check the flags with a lifeguard.
    phrases:
      which-swimming-zone-no:
        target: ¿Cuál es la zona de baño, sin tablas?
        english: Which is the swimming zone, with no boards?
        responses:
          - target: Entre esas dos banderas.
            meaning: Between those two flags.
          - target: Hoy no hay, está el mar muy fuerte.
            meaning: There isn’t one today, the sea’s too rough.
      beginner-surf-lesson:
        target: Quería una clase de surf para principiantes.
        english: I’d like a beginner’s surf lesson.
        responses:
          - target: Hay una a las once.
            meaning: There’s one at eleven.
          - target: Hoy hay demasiado oleaje.
            meaning: The waves are too big today.
      wetsuit-included-board:
        target: ¿El neopreno va incluido con la tabla?
        english: Is a wetsuit included with the board?
        responses:
          - target: Sí, ¿qué talla usa?
            meaning: Yes, what size are you?
          - target: Son cinco euros más.
            meaning: It’s five euros more.
      glass-cubes-kursaal:
        isSmallTalk: true
        target: ¿Esos cubos de cristal son el Kursaal?
        english: Are those glass cubes the Kursaal?
        responses:
          - target: Sí, ahí es el festival de cine.
            meaning: Yes, that’s where the film festival is.
          - target: Sí, de noche se iluminan.
            meaning: Yes, they light up at night.
  igueldo:
    name: Funicular de Igueldo
    localName: Igeldoko funikularra
    englishName: Monte Igueldo Funicular
    kind: Funicular
    scenario: boat_cable_car
    position: [43.3194, -2.006]
    matchRadiusM: 50
    note: >-
      Wooden carriages have climbed Monte Igueldo since 1912. Ask for “ida y vuelta” unless you mean to walk down, and check the time of the
      last car. Rides at the old funfair on top are paid for separately.
    phrases:
      two-returns-monte-igueldo:
        target: Dos de ida y vuelta al monte Igueldo.
        english: Two returns to Monte Igueldo.
        responses:
          - target: Incluye el acceso al mirador.
            meaning: That includes the viewpoint.
          - target: Suban, sale ahora.
            meaning: Get on, it’s leaving now.
      old-roller-coaster-running:
        target: ¿Funciona hoy la montaña suiza?
        english: Is the old roller coaster running today?
        responses:
          - target: Por la tarde, sí.
            meaning: In the afternoon, yes.
          - target: Solo fines de semana y verano.
            meaning: Only at weekends and in summer.
      which-side-sit-see:
        target: ¿En qué lado me siento para ver la bahía?
        english: Which side do I sit on to see the bay?
        responses:
          - target: Póngase abajo del todo.
            meaning: Go to the very bottom end.
          - target: Lo bueno se ve arriba.
            meaning: The real view is at the top.
      climb-old-tower:
        target: ¿Se puede subir al torreón?
        english: Can we climb the old tower?
        responses:
          - target: Sí, se paga allí.
            meaning: Yes, you pay there.
          - target: Hoy no abre.
            meaning: It isn’t open today.
  peine-del-viento:
    name: Peine del Viento
    englishName: Comb of the Wind
    kind: Sculpture
    scenario: outdoor_sight
    position: [43.3217, -2.0055]
    matchRadiusM: 70
    note: >-
      Chillida’s iron sculptures grip the rocks at the western end of the bay. It is an open public place; never cross barriers when the sea
      is rough.
    phrases:
      dangerous-go-close-waves:
        target: ¿Es peligroso acercarse con estas olas?
        english: Is it dangerous to go close in these waves?
        responses:
          - target: Sí, no pase la valla.
            meaning: Yes, don’t cross the barrier.
          - target: Hoy como mucho se moja.
            meaning: Today you’ll get wet at worst.
      when-holes-ground-blow:
        target: ¿Cuándo sale aire por los agujeros del suelo?
        english: When does air blow out of the holes in the ground?
        responses:
          - target: Con marea alta y olas.
            meaning: At high tide, with waves.
          - target: Hoy el mar está muy plano.
            meaning: The sea’s too flat today.
      how-get-chillida-museum:
        target: ¿Cómo se va al museo de Chillida?
        english: How do I get to the Chillida museum?
        responses:
          - target: En autobús, hacia Hernani.
            meaning: By bus, towards Hernani.
          - target: En taxi son diez minutos.
            meaning: It’s ten minutes by taxi.
      three-sculptures:
        isSmallTalk: true
        target: ¿Son tres las esculturas?
        english: Are there three sculptures?
        responses:
          - target: Sí, una queda más lejos.
            meaning: Yes, one is further out.
          - target: Tres, de unas diez toneladas cada una.
            meaning: Three, about ten tonnes each.
  san-telmo:
    name: San Telmo Museoa
    englishName: San Telmo Museum
    scenario: museum
    position: [43.3251, -1.9848]
    matchRadiusM: 55
    note: >-
      The museum of Basque society occupies a convent at the foot of Monte Urgull. Labels are mainly in Basque and Spanish, so ask for
      English material.
    phrases:
      sert-canvases-church:
        target: ¿Los lienzos de Sert están en la iglesia?
        english: Are Sert’s canvases in the church?
        responses:
          - target: Sí, cubren todas las paredes.
            meaning: Yes, they cover all the walls.
          - target: Sí, espere a que acabe el vídeo.
            meaning: Yes, wait for the film to end.
      go-up-monte-urgull:
        target: ¿Se puede subir al monte Urgull desde aquí?
        english: Can I go up Monte Urgull from here?
        responses:
          - target: Por la escalera de fuera.
            meaning: By the steps outside.
          - target: Sí, veinte minutos hasta el castillo.
            meaning: Yes, twenty minutes to the castle.
      what-round-stones-cloister:
        isSmallTalk: true
        target: ¿Qué son esas piedras redondas del claustro?
        english: What are those round stones in the cloister?
        responses:
          - target: Estelas funerarias vascas.
            meaning: Basque gravestones.
          - target: Marcaban las tumbas.
            meaning: They marked graves.
      explain-origin-basque:
        isSmallTalk: true
        target: ¿Explican el origen del euskera?
        english: Do you explain the origin of Basque?
        responses:
          - target: Lo poco que se sabe.
            meaning: What little is known.
          - target: Sí; no se parece a ningún otro idioma.
            meaning: Yes; it’s like no other language.
  aquarium:
    name: Aquarium Donostia
    englishName: San Sebastián Aquarium
    kind: Aquarium
    scenario: attraction
    position: [43.3227, -1.9926]
    matchRadiusM: 55
    note: >-
      The aquarium at the end of the fishing harbour begins as a maritime museum. Tell staff if you have small children and want to go
      straight to the tanks.
    phrases:
      what-time-divers-go:
        target: ¿A qué hora se meten los buzos?
        english: What time do the divers go in?
        responses:
          - target: A las doce, para darles de comer.
            meaning: At twelve, to feed them.
          - target: Hoy no toca.
            meaning: It’s not their day today.
      go-straight-fish:
        target: ¿Podemos ir directamente a ver los peces?
        english: Can we go straight to the fish?
        responses:
          - target: Sí, bajen dos plantas.
            meaning: Yes, go down two floors.
          - target: Sigan el recorrido, es corto.
            meaning: Follow the route, it’s short.
      skeleton-local-whale:
        isSmallTalk: true
        target: ¿Ese esqueleto es de una ballena de aquí?
        english: Is that skeleton from a local whale?
        responses:
          - target: Sí, de las últimas que se cazaron.
            meaning: Yes, one of the last to be hunted.
          - target: Sí, una ballena franca.
            meaning: Yes, a right whale.
      what-trainera:
        isSmallTalk: true
        target: ¿Qué es una trainera?
        english: What is a trainera?
        responses:
          - target: Un barco de remo de pescadores.
            meaning: A fishermen’s rowing boat.
          - target: Las de las regatas de septiembre.
            meaning: The boats in the September regattas.
  buen-pastor:
    name: Catedral del Buen Pastor
    englishName: Good Shepherd Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [43.3167, -1.9817]
    matchRadiusM: 55
    note: >-
      The neo-Gothic cathedral is a working parish church. Some services are in Basque; enter quietly and ask before walking round.
    phrases:
      which-mass-basque:
        target: ¿Qué misa es en euskera?
        english: Which Mass is in Basque?
        responses:
          - target: Viene marcada en el tablón.
            meaning: It’s marked on the noticeboard.
          - target: Algunas son bilingües.
            meaning: Some are bilingual.
      how-tall-spire:
        isSmallTalk: true
        target: ¿Cuánto mide la aguja?
        english: How tall is the spire?
        responses:
          - target: Setenta y cinco metros.
            meaning: Seventy-five metres.
          - target: Se ve desde toda la ciudad.
            meaning: You can see it from all over town.
      cross-front-chillida:
        isSmallTalk: true
        target: ¿La cruz de la fachada es de Chillida?
        english: Is the cross on the front by Chillida?
        responses:
          - target: Sí, la cruz de la Paz.
            meaning: Yes, the Cross of Peace.
          - target: Sí, está sobre la puerta.
            meaning: Yes, it’s above the door.
      church-far-end-street:
        isSmallTalk: true
        target: ¿La iglesia del final de la calle es Santa María?
        english: Is the church at the far end of the street Santa María?
        responses:
          - target: Sí, están frente a frente.
            meaning: Yes, they face each other.
          - target: Sí, a un kilómetro justo.
            meaning: Yes, exactly a kilometre away.
  la-vina:
    name: La Viña
    scenario: tapas_bar
    position: [43.3244, -1.9847]
    matchRadiusM: 20
    note: >-
      This is the home of the burnt Basque cheesecake. Ask for “una ración de tarta de queso”, which is usually enough for two. The crowd
      can be deep, so have your order ready and step back from the counter once served.
    phrases:
      portion-cheesecake:
        target: Una ración de la tarta de queso.
        english: A portion of the cheesecake.
        responses:
          - target: Son dos trozos.
            meaning: That’s two slices.
          - target: ¿Para aquí o en caja?
            meaning: For here or boxed?
      take-whole-cheesecake:
        target: ¿Puedo llevarme una tarta entera?
        english: Can I take a whole cheesecake?
        responses:
          - target: Sí, pero no la meta en la nevera.
            meaning: Yes, but don’t put it in the fridge.
          - target: Encárguela para mañana.
            meaning: Order it for tomorrow.
      cheese-anchovy-cone:
        target: El canutillo de queso y anchoa.
        english: The cheese and anchovy cone.
        responses:
          - target: Ahora se lo hacen.
            meaning: They’ll make it now.
          - target: Cómalo enseguida, que se ablanda.
            meaning: Eat it at once, it goes soft.
      meant-burnt:
        isSmallTalk: true
        target: ¿Tiene que estar así de quemada?
        english: Is it meant to be this burnt?
        responses:
          - target: Sí, y cremosa por dentro.
            meaning: Yes, and creamy inside.
          - target: Ese es el secreto.
            meaning: That’s the secret.
  bar-nestor:
    name: Bar Nestor
    scenario: tapas_bar
    position: [43.3238, -1.9834]
    matchRadiusM: 20
    note: >-
      Nestor serves steak, tomatoes, peppers and very few slices of omelette. Come well before service to put your name down, and be back on
      time.
    phrases:
      put-down-omelette:
        target: ¿Me apunta para la tortilla?
        english: Could you put me down for the omelette?
        responses:
          - target: Sí, vuelva a la una en punto.
            meaning: Yes, come back at one sharp.
          - target: Ya está toda reservada.
            meaning: It’s all spoken for.
      steak-tomatoes-peppers-two:
        target: Chuleta, tomate y pimientos para dos.
        english: Steak, tomatoes and peppers for two.
        responses:
          - target: Les enseño dos piezas y eligen.
            meaning: I’ll show you two cuts to choose from.
          - target: Primero sale el tomate.
            meaning: The tomato comes first.
      take-smaller-steak:
        target: Nos quedamos con la chuleta más pequeña.
        english: We’ll take the smaller steak.
        responses:
          - target: Pesa un kilo justo.
            meaning: It weighs exactly a kilo.
          - target: Se sirve poco hecha, ¿les va bien?
            meaning: It’s served rare, is that all right?
      table-free:
        target: ¿Está libre la única mesa?
        english: Is your one table free?
        responses:
          - target: Está reservada; les hago sitio en barra.
            meaning: It’s booked; I’ll make room at the bar.
          - target: En el segundo turno.
            meaning: At the second sitting.
  ganbara:
    name: Ganbara
    scenario: tapas_bar
    position: [43.3237, -1.9856]
    matchRadiusM: 20
    note: >-
      Piles of wild mushrooms cover the counter of this family bar. Join the queue outside, and ask the price of seasonal plates, which cost
      far more than pintxos.
    phrases:
      griddled-ceps-egg-yolk:
        target: Los hongos a la plancha con yema.
        english: The griddled ceps with egg yolk.
        responses:
          - target: Rompa la yema y mezcle.
            meaning: Break the yolk and mix.
          - target: ¿Solo hongos o setas variadas?
            meaning: Just ceps, or mixed mushrooms?
      which-mushrooms-came-today:
        target: ¿Qué setas han entrado hoy?
        english: Which mushrooms came in today?
        responses:
          - target: Las que ve en la barra.
            meaning: The ones you see on the bar.
          - target: Estas amarillas, muy finas.
            meaning: These yellow ones, very delicate.
      hot-spider-crab-tartlet:
        target: Una tartaleta caliente de centollo.
        english: A hot spider crab tartlet.
        responses:
          - target: Sale del horno ahora.
            meaning: It’s coming out of the oven now.
          - target: Pida dos, son pequeñas.
            meaning: Order two, they’re small.
      queue-downstairs-dining-room:
        target: ¿La cola es también para el comedor de abajo?
        english: Is the queue for the downstairs dining room too?
        responses:
          - target: No, si tiene reserva, pase.
            meaning: No, come in if you’ve booked.
          - target: Abajo está completo.
            meaning: Downstairs is full.
  txepetxa:
    name: Bar Txepetxa
    scenario: tapas_bar
    position: [43.3239, -1.9838]
    matchRadiusM: 20
    note: >-
      The name is said “cheh-PEH-chah”, and the speciality is marinated anchovy on toast. The pintxos on the counter are models, so do not
      pick one up. Name the topping you want, such as “centollo”, spider crab, and it is made to order.
    phrases:
      anchovy-spider-crab-cream:
        target: Una anchoa con crema de centollo.
        english: An anchovy with spider crab cream.
        responses:
          - target: Buena elección, es la más famosa.
            meaning: Good choice, it’s the most famous one.
          - target: ¿Y otra distinta para comparar?
            meaning: And a different one to compare?
      really-blueberries:
        target: ¿De verdad hay una con arándanos?
        english: Is there really one with blueberries?
        responses:
          - target: Sí, atrévase.
            meaning: Yes, be brave.
          - target: Sí, déjela para el final.
            meaning: Yes, leave it until last.
      they-salty-anchovies-tinned:
        target: ¿Son anchoas saladas, como las de lata?
        english: Are they salty anchovies, like tinned ones?
        responses:
          - target: No, son marinadas y suaves.
            meaning: No, they’re marinated and mild.
          - target: Nada que ver, pruebe.
            meaning: Nothing like them, try one.
      pintxos-counter-just-show:
        target: ¿Los pinchos de la barra son de muestra?
        english: Are the pintxos on the counter just for show?
        responses:
          - target: Sí, no los coja.
            meaning: Yes, don’t take them.
          - target: Sí, se hacen al momento.
            meaning: Yes, they’re made to order.
  cuchara-san-telmo:
    name: La Cuchara de San Telmo
    scenario: tapas_bar
    position: [43.3246, -1.9853]
    matchRadiusM: 20
    note: >-
      There is nothing on the counter here: every pintxo is cooked to order. Give your first name with the order and listen for it to be
      shouted.
    phrases:
      see-pintxos-how-order:
        target: No veo pinchos en la barra, ¿cómo se pide?
        english: I can’t see any pintxos. How do I order?
        responses:
          - target: Mire la carta y me lo pide a mí.
            meaning: Look at the menu and order from me.
          - target: Aquí todo es caliente.
            meaning: Everything’s hot here.
      beef-cheek-red-wine:
        target: La carrillera al vino tinto.
        english: The beef cheek in red wine.
        responses:
          - target: ¿A qué nombre?
            meaning: What name is it?
          - target: Viene con puré.
            meaning: It comes with mash.
      pig-ear-crisp:
        target: ¿La oreja queda crujiente?
        english: Is the pig’s ear crisp?
        responses:
          - target: Por fuera, sí; dentro, tierna.
            meaning: Outside, yes; tender inside.
          - target: Sí, va a la plancha.
            meaning: Yes, it’s griddled.
      called-name-yet:
        target: ¿Han dicho ya mi nombre?
        english: Have you called my name yet?
        responses:
          - target: Todavía no, usted es el siguiente.
            meaning: Not yet, you’re next.
          - target: Sí, aquí lo tiene.
            meaning: Yes, here it is.
  casa-valles:
    name: Casa Vallés
    scenario: tapas_bar
    position: [43.3158, -1.9812]
    matchRadiusM: 25
    note: >-
      This bar behind the cathedral claims the first “gilda”, a skewer of olive, anchovy and pickled chilli. It is a locals’ place; greet
      the bar and keep count of what you eat.
    phrases:
      two-gildas-since-they:
        target: Dos gildas, por favor.
        english: Two gildas, please.
        responses:
          - target: ¿Sabe que se inventaron aquí?
            meaning: Did you know they were invented here?
          - target: ¿Con un vino?
            meaning: With a wine?
      eat-bite:
        target: ¿La gilda se come de un solo bocado?
        english: Do you eat a gilda in one bite?
        responses:
          - target: Sí, todo junto.
            meaning: Yes, all together.
          - target: Sí, cuidado con el palillo.
            meaning: Yes, mind the stick.
      pickled-chillies-ibarra:
        target: ¿Las guindillas son de Ibarra?
        english: Are the pickled chillies from Ibarra?
        responses:
          - target: Sí, casi no pican.
            meaning: Yes, they’re barely hot.
          - target: De aquí cerca, sí.
            meaning: From near here, yes.
      why-called-gilda:
        isSmallTalk: true
        target: ¿Por qué se llama gilda?
        english: Why is it called a gilda?
        responses:
          - target: Por la película.
            meaning: After the film.
          - target: Porque es verde, salada y picante.
            meaning: Because it’s green, salty and a bit spicy.
  arzak:
    name: Arzak
    scenario: restaurant
    position: [43.3215, -1.9493]
    matchRadiusM: 40
    note: >-
      The Arzak family’s restaurant helped create modern Basque cooking. Book months ahead and mention dietary needs when you do; the
      welcome is warm rather than stiff.
    phrases:
      tasting-menu-whole-table:
        target: ¿El menú degustación es para toda la mesa?
        english: Is the tasting menu for the whole table?
        responses:
          - target: Es lo que recomendamos.
            meaning: That’s what we recommend.
          - target: Cada uno puede elegir algunos platos.
            meaning: Each of you can choose some courses.
      might-say-hello-elena:
        target: ¿Podríamos saludar a Elena?
        english: Might we say hello to Elena?
        responses:
          - target: Suele pasar por las mesas.
            meaning: She usually comes round the tables.
          - target: Hoy está de viaje.
            meaning: She’s away today.
      what-year-egg-dish:
        target: ¿Cuál es el plato de huevo de este año?
        english: What’s this year’s egg dish?
        responses:
          - target: Ahora se lo explico.
            meaning: I’ll explain it now.
          - target: Prefiero que sea sorpresa.
            meaning: I’d rather it were a surprise.
      house-grandparents-tavern:
        isSmallTalk: true
        target: ¿Esta casa era la taberna de los abuelos?
        english: Was this house the grandparents’ tavern?
        responses:
          - target: Sí, van cuatro generaciones.
            meaning: Yes, it’s four generations now.
          - target: Sí, siempre hemos estado aquí.
            meaning: Yes, we’ve always been here.
  maria-cristina:
    name: Hotel María Cristina
    scenario: hotel
    position: [43.3214, -1.9805]
    matchRadiusM: 55
    note: >-
      Film stars stay at this 1912 riverside hotel during the September festival. At other times anyone neatly dressed can visit the bar;
      greet the doorman.
    phrases:
      room-overlook-river-urumea:
        target: ¿Mi habitación da al río Urumea?
        english: Does my room overlook the river Urumea?
        responses:
          - target: Sí, con el mar al fondo.
            meaning: Yes, with the sea beyond.
          - target: No, da a la plaza.
            meaning: No, it faces the square.
      come-during-film-festival:
        target: ¿Se puede entrar durante el festival de cine?
        english: Can we come in during the film festival?
        responses:
          - target: Solo huéspedes y acreditados.
            meaning: Only guests and pass holders.
          - target: Al bar, según el día.
            meaning: To the bar, depending on the day.
      arrange-dinner-cider-house:
        target: ¿Nos organiza una cena en una sidrería?
        english: Could you arrange dinner at a cider house?
        responses:
          - target: Sí, en Astigarraga; les pido también un taxi.
            meaning: Yes, in Astigarraga; I’ll book you a taxi too.
          - target: La temporada buena empieza en enero.
            meaning: The real season starts in January.
      who-actress-photo-bar:
        isSmallTalk: true
        target: ¿Qué actriz es la de la foto del bar?
        english: Who’s the actress in the photo in the bar?
        responses:
          - target: Bette Davis, que se alojó aquí.
            meaning: Bette Davis, who stayed here.
          - target: Han pasado tantas que tengo que mirarlo.
            meaning: So many have stayed that I’d have to look.
