name: Lagos
countryCode: PT
position: [37.102, -8.673]
radiusKm: 30
venues:
  ponta-da-piedade:
    name: Ponta da Piedade
    kind: Viewpoint
    scenario: outdoor_sight
    position: [37.0808, -8.6692]
    matchRadiusM: 300
    note: >-
      Golden stacks and arches stand off this headland south of town. Keep to the boardwalks, as the cliff edge is undercut.
    phrases:
      grotto-boats-foot-steps:
        target: Há barcos para as grutas ao fundo da escada?
        english: Are there grotto boats at the foot of the steps?
        responses:
          - target: Há, quando o mar deixa.
            meaning: Yes, when the sea allows.
          - target: Hoje não, está sueste.
            meaning: Not today; there’s a south-easterly swell.
      boardwalk-go-dona-ana:
        target: O passadiço vai até à Dona Ana?
        english: Does the boardwalk go to Dona Ana beach?
        responses:
          - target: Vai quase até lá.
            meaning: Almost all the way.
          - target: Siga com o mar à direita.
            meaning: Keep the sea on your right.
      which-side-lighthouse-best:
        target: De que lado do farol se vê o pôr do sol?
        english: Which side of the lighthouse is best for sunset?
        responses:
          - target: Do lado de Sagres.
            meaning: The Sagres side.
          - target: À direita, sem passar a vedação.
            meaning: On the right, without crossing the fence.
      which-elephant-rock:
        isSmallTalk: true
        target: Qual é a rocha do elefante?
        english: Which is the elephant rock?
        responses:
          - target: Aquela, com a tromba na água.
            meaning: That one, with its trunk in the water.
          - target: Só se percebe do barco.
            meaning: You can only make it out from a boat.
  dona-ana:
    name: Praia Dona Ana
    englishName: Dona Ana Beach
    scenario: beach
    position: [37.0915, -8.6695]
    matchRadiusM: 150
    note: >-
      Ochre cliffs enclose this sheltered cove, reached by steps. Come in the morning, as it loses the sun in the afternoon. Lay your towel
      well away from the cliff foot, where signs saying “arribas instáveis” warn of falling rock.
    phrases:
      step-free-way-dona:
        target: Há acesso à Dona Ana sem degraus?
        english: Is there a step-free way to Dona Ana?
        responses:
          - target: Não, só pela escada.
            meaning: No, only the stairs.
          - target: A Meia Praia é mais fácil.
            meaning: Meia Praia is easier.
      when-cliff-block-sun:
        answerInput: time
        target: A que horas a falésia tapa o sol?
        english: When does the cliff block the sun?
        responses:
          - target: A meio da tarde.
            meaning: Mid-afternoon.
          - target: No inverno, logo depois do almoço.
            meaning: In winter, just after lunch.
      see-fish-mask-by:
        target: Com máscara, dá para ver peixes junto aos rochedos?
        english: Can you see fish with a mask by the rocks?
        responses:
          - target: Dá, com o mar calmo.
            meaning: Yes, in a calm sea.
          - target: Sim, mas atenção aos barcos.
            meaning: Yes, but watch out for boats.
      seaweed-sand-harmful:
        target: Estas algas na areia fazem mal?
        english: Is this seaweed on the sand harmful?
        responses:
          - target: Não, só cheiram mal.
            meaning: No, it just smells.
          - target: Não, vêm com o levante.
            meaning: No, it comes with the east wind.
  camilo:
    name: Praia do Camilo
    englishName: Camilo Beach
    scenario: beach
    position: [37.0873, -8.6685]
    matchRadiusM: 120
    note: >-
      A long wooden stair drops to two tiny coves joined by a tunnel. Ask “A que horas é a maré baixa?” before going down, as there is very
      little sand at high tide. Carry water with you, and give way to people climbing up.
    phrases:
      sand-left-high-tide:
        target: Sobra areia com a maré cheia?
        english: Is there any sand left at high tide?
        responses:
          - target: Muito pouca.
            meaning: Very little.
          - target: Só junto à arriba, e aí é perigoso.
            meaning: Only by the cliff, and that’s dangerous.
      tunnel-lead-other-cove:
        target: O túnel dá para a outra praia?
        english: Does the tunnel lead to the other cove?
        responses:
          - target: Dá, mas volte antes de a maré subir.
            meaning: Yes, but come back before the tide rises.
          - target: Está interdito, caíram pedras.
            meaning: It’s closed; rocks have fallen.
      should-buy-water-up:
        target: É melhor comprar água cá em cima antes de descer?
        english: Should I buy water up here before going down?
        responses:
          - target: Sim, lá em baixo não conte com nada.
            meaning: Yes, don’t count on anything down there.
          - target: E vá já à casa de banho.
            meaning: And use the toilet now.
      really-two-hundred-steps:
        isSmallTalk: true
        target: São mesmo duzentos degraus?
        english: Is it really two hundred steps?
        responses:
          - target: São, e a subir parecem mais.
            meaning: Yes, and it feels like more going up.
          - target: Por aí, há bancos a meio.
            meaning: About that; there are benches halfway.
  meia-praia:
    name: Meia Praia
    scenario: beach
    position: [37.1075, -8.656]
    matchRadiusM: 600
    note: >-
      Kilometres of flat sand curve east from the marina towards Alvor. Rows of sunbeds belong to the beach restaurants, so ask there for an
      “espreguiçadeira”. Swim by a lifeguard’s flag, as long stretches are unwatched, and anchor your parasol for the afternoon breeze.
    phrases:
      little-boat-cross-channel:
        target: O barquinho atravessa o canal para a cidade?
        english: Does the little boat cross the channel to town?
        responses:
          - target: No verão, sai de ao pé do molhe.
            meaning: In summer, from near the breakwater.
          - target: Hoje não, vá pela ponte da marina.
            meaning: Not today; use the marina bridge.
      walk-as-far-as:
        target: Pode-se caminhar até à ria de Alvor?
        english: Can you walk as far as the Alvor estuary?
        responses:
          - target: Pode, é uma hora.
            meaning: Yes, it’s an hour.
          - target: Sim, mas não se atravessa.
            meaning: Yes, but you can’t cross it.
      where-hire-windsurfer:
        target: Onde alugam pranchas de windsurf?
        english: Where can I hire a windsurfing board?
        responses:
          - target: No centro náutico, mais adiante.
            meaning: At the watersports centre, further on.
          - target: Hoje o vento está de terra, não saem.
            meaning: The wind is offshore today; they aren’t going out.
      train-stop-beach-halt:
        target: O comboio para no apeadeiro da praia?
        english: Does the train stop at the beach halt?
        responses:
          - target: Os regionais, quase todos.
            meaning: Nearly all the stopping trains do.
          - target: Sim, compra o bilhete a bordo.
            meaning: Yes, you buy the ticket on board.
  porto-de-mos:
    name: Praia de Porto de Mós
    englishName: Porto de Mós Beach
    scenario: beach
    position: [37.0853, -8.689]
    matchRadiusM: 300
    note: >-
      This broad beach under layered cliffs is the locals’ choice. It catches more swell than the coves, so check the flag: yellow means no
      swimming and red means stay out. Ask for “o caminho para a Luz” for the clifftop walk.
    phrases:
      rock-ledges-underwater-side:
        target: Há lajes debaixo de água deste lado?
        english: Are there rock ledges underwater on this side?
        responses:
          - target: Há, entre mais ao meio.
            meaning: Yes, go in nearer the middle.
          - target: Aqui é só areia.
            meaning: It’s only sand here.
      where-path-luz-start:
        target: Onde começa o trilho para a Luz?
        english: Where does the path to Luz start?
        responses:
          - target: Atrás do restaurante, a subir.
            meaning: Behind the restaurant, uphill.
          - target: À direita, e fique longe da beira.
            meaning: On the right; stay away from the edge.
      beach-sheltered-from-north:
        target: Esta praia é abrigada do vento norte?
        english: Is this beach sheltered from the north wind?
        responses:
          - target: Mais do que a Meia Praia.
            meaning: More than Meia Praia.
          - target: Sim, mas a água é mais fria.
            meaning: Yes, but the water is colder.
      cliff-clay-good-skin:
        isSmallTalk: true
        target: O barro da falésia faz bem à pele?
        english: Is the cliff clay good for the skin?
        responses:
          - target: Dizem que sim, mas não vá lá.
            meaning: So they say, but don’t go there.
          - target: Não escave, a arriba cai.
            meaning: Don’t dig; the cliff collapses.
  mercado-de-escravos:
    name: Mercado de Escravos
    englishName: Slave Market Museum
    scenario: museum
    position: [37.1006, -8.6712]
    matchRadiusM: 40
    note: >-
      Enslaved Africans were landed and sold in Lagos from 1444. This small museum tells their story, and deserves a quiet visit.
    phrases:
      exhibition-texts-english:
        target: A exposição sobre a escravatura tem textos em inglês?
        english: Does the slavery exhibition have texts in English?
        responses:
          - target: Tem, ao lado do português.
            meaning: Yes, beside the Portuguese.
          - target: Se tiver dúvidas, eu explico.
            meaning: If you have questions, I’ll explain.
      were-people-sold-building:
        isSmallTalk: true
        target: As pessoas eram vendidas neste edifício?
        english: Were people sold in this building?
        responses:
          - target: Nesta zona; o edifício é posterior.
            meaning: In this area; the building is later.
          - target: O primeiro desembarque foi aqui perto.
            meaning: The first landing was near here.
      which-part-africa-did:
        isSmallTalk: true
        target: De que parte de África vinham?
        english: Which part of Africa did they come from?
        responses:
          - target: Da costa ocidental.
            meaning: From the west coast.
          - target: As primeiras, da atual Mauritânia.
            meaning: The first came from what is now Mauritania.
      where-were-skeletons-found:
        isSmallTalk: true
        target: Onde foram encontrados os esqueletos?
        english: Where were the skeletons found?
        responses:
          - target: Fora das muralhas, numa antiga lixeira.
            meaning: Outside the walls, in an old rubbish dump.
          - target: Nas obras de um parque de estacionamento.
            meaning: During work on a car park.
      what-part-did-prince:
        isSmallTalk: true
        target: Que papel teve o Infante neste comércio?
        english: What part did Prince Henry play in this trade?
        responses:
          - target: Recebia um quinto dos cativos.
            meaning: He received a fifth of the captives.
          - target: Autorizava as viagens e lucrava.
            meaning: He licensed the voyages and profited.
  santo-antonio:
    name: Igreja de Santo António
    englishName: Church of St Anthony
    kind: Church
    scenario: place_of_worship
    position: [37.0994, -8.6715]
    matchRadiusM: 50
    note: >-
      This small church is lined with exuberant gilded carving. Ask for the “Museu de Lagos” next door, as you reach the church through it.
      Take off your hat, and keep bags clear of the woodwork.
    phrases:
      enter-church-through-museum:
        target: Entra-se na igreja pelo museu?
        english: Do you enter the church through the museum?
        responses:
          - target: Sim, é o mesmo bilhete.
            meaning: Yes, it’s the same ticket.
          - target: Sim, a porta grande fica fechada.
            meaning: Yes, the big door stays shut.
      where-pig-killing-scene:
        target: Onde está a matança do porco na talha?
        english: Where’s the pig-killing scene in the carving?
        responses:
          - target: Procure entre as figuras pequenas.
            meaning: Look among the small figures.
          - target: Eu mostro-lhe, é difícil de encontrar.
            meaning: I’ll show you; it’s hard to find.
      did-saint-anthony-really:
        isSmallTalk: true
        target: Santo António recebia mesmo soldo de militar?
        english: Did Saint Anthony really draw army pay?
        responses:
          - target: Recebia, e foi promovido!
            meaning: He did, and he was promoted!
          - target: Sim, era do regimento de Lagos.
            meaning: Yes, he belonged to the Lagos regiment.
      who-irishman-buried-floor:
        isSmallTalk: true
        target: Quem é o irlandês sepultado no chão?
        english: Who’s the Irishman buried in the floor?
        responses:
          - target: Um comandante do regimento.
            meaning: A commander of the regiment.
          - target: Um coronel, leia a lápide.
            meaning: A colonel; read the stone.
  mercado:
    name: Mercado Municipal de Lagos
    englishName: Lagos Market
    kind: Market
    scenario: market
    position: [37.104, -8.6733]
    matchRadiusM: 50
    note: >-
      The 1920s market on the waterfront has fish downstairs and produce above. Come in the morning, and go on up to the roof for the view.
    phrases:
      sardines-fat-yet:
        target: A sardinha já está gorda?
        english: Are the sardines fat yet?
        responses:
          - target: Está, pinga no pão.
            meaning: They are; they drip on the bread.
          - target: Ainda não, espere por junho.
            meaning: Not yet; wait for June.
      goose-barnacles-from-sagres:
        target: Os percebes são da costa de Sagres?
        english: Are the goose barnacles from the Sagres coast?
        responses:
          - target: São, de Vila do Bispo.
            meaning: Yes, from Vila do Bispo.
          - target: Agora é defeso, não há.
            meaning: It’s the closed season; there are none.
      aljezur-sweet-potato:
        target: Há batata-doce de Aljezur?
        english: Is there Aljezur sweet potato?
        responses:
          - target: No piso de cima.
            meaning: Upstairs.
          - target: Há, é a de casca roxa.
            meaning: Yes, it’s the purple-skinned one.
      which-fish-should-get:
        target: Que peixe levo para uma cataplana?
        english: Which fish should I get for a cataplana stew?
        responses:
          - target: Tamboril, que não se desfaz.
            meaning: Monkfish; it doesn’t fall apart.
          - target: Para quantos? Eu faço a mistura.
            meaning: For how many? I’ll make up a mix.
  estacao:
    name: Estação de Lagos
    englishName: Lagos Station
    scenario: train_station
    position: [37.1085, -8.6717]
    matchRadiusM: 110
    note: >-
      The Algarve line ends behind the marina. For Lisbon, ask about the change at Tunes, and buy the whole journey here. Leave spare time
      coming from the centre, as the footbridge lifts to let yachts through.
    phrases:
      change-tunes-lisbon:
        target: Para Lisboa tenho de mudar em Tunes?
        english: Do I have to change at Tunes for Lisbon?
        responses:
          - target: Tem, vendo-lhe os dois bilhetes.
            meaning: Yes, I’ll sell you both tickets.
          - target: Sim, o lugar marcado é só a partir de lá.
            meaning: Yes, your reserved seat is only from there.
      centre-across-drawbridge:
        target: O centro é do outro lado da ponte levadiça?
        english: Is the centre across the drawbridge?
        responses:
          - target: É, contorne a marina.
            meaning: Yes, go round the marina.
          - target: É, se estiver levantada espere um pouco.
            meaning: Yes, if it’s up, wait a little.
      line-carry-sagres:
        target: A linha continua até Sagres?
        english: Does the line carry on to Sagres?
        responses:
          - target: Não, acaba aqui.
            meaning: No, it ends here.
          - target: Para Sagres, vá à rodoviária.
            meaning: For Sagres, go to the bus station.
      silves-castle-near-train:
        target: Em Silves, o castelo fica perto da estação?
        english: In Silves, is the castle near the station?
        responses:
          - target: São uns dois quilómetros.
            meaning: It’s about two kilometres.
          - target: Não muito, e o fim é a subir.
            meaning: Not very, and the end is uphill.
  fortaleza-de-sagres:
    name: Fortaleza de Sagres
    englishName: Sagres Fortress
    kind: Fortress
    scenario: museum
    position: [37.001, -8.948]
    matchRadiusM: 500
    note: >-
      A single great wall closes off the windswept headland linked with Henry the Navigator. Buy your ticket at the gate, and take water and
      a jacket for the long, shadeless circuit. Keep to the path, and do not follow the anglers out to the edge.
    phrases:
      how-long-walk-round:
        answerInput: number
        target: Quanto demora a volta ao promontório?
        english: How long is the walk round the headland?
        responses:
          - target: Uma hora, com paragens.
            meaning: An hour, with stops.
          - target: Com este vento, um pouco mais.
            meaning: A bit longer in this wind.
      where-hear-sea-under:
        target: Onde se ouve o mar debaixo da rocha?
        english: Where can you hear the sea under the rock?
        responses:
          - target: No labirinto, perto da ponta.
            meaning: In the labyrinth, near the point.
          - target: Na Voz do Mar, sempre em frente.
            meaning: At the Voice of the Sea, straight on.
      was-really-school-navigation:
        isSmallTalk: true
        target: Houve mesmo uma escola de navegação?
        english: Was there really a school of navigation?
        responses:
          - target: É mais mito do que história.
            meaning: It’s more myth than history.
          - target: O Infante viveu cá, escola não houve.
            meaning: Prince Henry lived here, but there was no school.
      circle-ground-wind-compass:
        isSmallTalk: true
        target: O círculo no chão é uma rosa dos ventos?
        english: Is the circle on the ground a compass rose?
        responses:
          - target: Talvez, ou um relógio de sol.
            meaning: Perhaps, or a sundial.
          - target: Ninguém sabe ao certo.
            meaning: Nobody knows for certain.
  cabo-de-sao-vicente:
    name: Farol do Cabo de São Vicente
    englishName: Cape St Vincent Lighthouse
    kind: Lighthouse
    scenario: outdoor_sight
    position: [37.023, -8.9964]
    matchRadiusM: 250
    note: >-
      A red lighthouse marks the south-western corner of Europe. Stay well back from the unfenced cliffs, and bring a jacket even in summer.
      If you came by bus, ask the driver “A que horas é o último?”, as it may leave before sunset.
    phrases:
      lighthouse-courtyard-open-today:
        target: O pátio do farol está aberto hoje?
        english: Is the lighthouse courtyard open today?
        responses:
          - target: Hoje o portão está fechado.
            meaning: The gate is shut today.
          - target: Está, mas fecha antes do pôr do sol.
            meaning: Yes, but it closes before sunset.
      where-end-marker-rota:
        target: Onde está o marco final da Rota Vicentina?
        english: Where’s the end marker of the Rota Vicentina?
        responses:
          - target: Junto à estrada, antes do farol.
            meaning: By the road, before the lighthouse.
          - target: Ali. Veio a pé? Parabéns!
            meaning: There. You walked? Well done!
      where-last-sausage-before:
        isSmallTalk: true
        target: É aqui que vendem a última salsicha antes da América?
        english: Is this where the last sausage before America is sold?
        responses:
          - target: Naquela rulote, com diploma e tudo.
            meaning: At that van, certificate and all.
          - target: No inverno não vêm.
            meaning: They don’t come in winter.
      how-far-away-light:
        isSmallTalk: true
        answerInput: number
        target: A que distância se vê a luz?
        english: How far away can the light be seen?
        responses:
          - target: A uns sessenta quilómetros.
            meaning: About sixty kilometres.
          - target: A mais de trinta milhas.
            meaning: Over thirty miles.
  zoo:
    name: Zoo de Lagos
    englishName: Lagos Zoo
    kind: Zoo
    scenario: attraction
    position: [37.147, -8.766]
    matchRadiusM: 300
    note: >-
      This small, leafy zoo lies inland near Barão de São João. Ask at the gate for the “horário das alimentações”, the feeding times, and
      plan your round by the keepers’ talks. Do not throw food to the monkeys on their islands.
    phrases:
      when-penguins-fed:
        answerInput: time
        target: Quando dão de comer aos pinguins?
        english: When are the penguins fed?
        responses:
          - target: Veja o quadro, é a seguir aos pelicanos.
            meaning: See the board; it’s after the pelicans.
          - target: Daqui a pouco, vá andando.
            meaning: Shortly; start heading over.
      children-touch-farm-goats:
        target: As crianças podem tocar nas cabras da quinta?
        english: Can children touch the farm goats?
        responses:
          - target: Podem, e depois lavam as mãos.
            meaning: Yes, and wash their hands afterwards.
          - target: Só com o tratador.
            meaning: Only with the keeper.
      bathing-area-next-penguins:
        target: A praia ao lado dos pinguins está aberta?
        english: Is the bathing area next to the penguins open?
        responses:
          - target: Só nos meses quentes.
            meaning: Only in the warm months.
          - target: Está, trouxeram toalha?
            meaning: Yes, did you bring a towel?
      dont-monkeys-escape-from:
        isSmallTalk: true
        target: Os macacos não fogem das ilhas?
        english: Don’t the monkeys escape from the islands?
        responses:
          - target: Não, não gostam de nadar.
            meaning: No, they don’t like swimming.
          - target: A água faz de vedação.
            meaning: The water acts as a fence.
