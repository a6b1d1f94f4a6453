name: Sintra
countryCode: PT
position: [38.798, -9.388]
radiusKm: 14
venues:
  palacio-da-pena:
    name: Palácio Nacional da Pena
    englishName: Pena Palace
    kind: Palace
    scenario: museum
    position: [38.7876, -9.3906]
    matchRadiusM: 300
    note: >-
      King Ferdinand II built this red and yellow palace around a ruined monastery. The time on your ticket is for the palace door, a steep
      walk above the park gate.
    phrases:
      ticket-time-gate-palace:
        target: A hora do bilhete é no portão ou no palácio?
        english: Is the ticket time for the gate or the palace?
        responses:
          - target: No palácio, conte meia hora a subir.
            meaning: The palace; allow half an hour to climb.
          - target: Lá em cima, e não há tolerância.
            meaning: At the top, and there’s no leeway.
      shuttle-from-gate-top:
        target: Há transporte do portão até lá acima?
        english: Is there a shuttle from the gate to the top?
        responses:
          - target: Há, paga-se à parte.
            meaning: Yes, it costs extra.
          - target: Com esta fila, a pé é mais rápido.
            meaning: With this queue, walking is quicker.
      which-path-goes-cruz:
        target: Qual é o caminho para a Cruz Alta?
        english: Which path goes to the Cruz Alta?
        responses:
          - target: Sempre a subir, pela esquerda.
            meaning: Uphill all the way, on the left.
          - target: Passe o picadeiro e siga as setas.
            meaning: Pass the riding ring and follow the signs.
      think-fog-will-lift:
        isSmallTalk: true
        target: Acha que o nevoeiro vai levantar?
        english: Do you think the fog will lift?
        responses:
          - target: Talvez depois do almoço.
            meaning: Perhaps after lunch.
          - target: Na serra nunca se sabe.
            meaning: You never know in these hills.
      what-monster-above-arch:
        isSmallTalk: true
        target: Que monstro é aquele por cima do arco?
        english: What’s that monster above the arch?
        responses:
          - target: É o Tritão.
            meaning: It’s the Triton.
          - target: Metade homem, metade peixe.
            meaning: Half man, half fish.
  quinta-da-regaleira:
    name: Quinta da Regaleira
    englishName: Regaleira Palace and Gardens
    kind: Estate
    scenario: museum
    position: [38.7963, -9.396]
    matchRadiusM: 200
    note: >-
      A millionaire’s fantasy garden of grottoes, towers and tunnels surrounds this neo-Manueline house. Book a slot and ask for the “Poço
      Iniciático” first, as its queue grows. The well is one-way, from the top down, so keep moving and mind the wet steps.
    phrases:
      where-enter-initiation-well:
        target: Por onde se entra no Poço Iniciático?
        english: Where do you enter the Initiation Well?
        responses:
          - target: Por cima, no alto do jardim.
            meaning: From above, at the top of the garden.
          - target: Aqui é a saída, tem de dar a volta.
            meaning: This is the exit; you need to go round.
      need-torch-tunnels:
        target: É preciso lanterna nos túneis?
        english: Do we need a torch in the tunnels?
        responses:
          - target: Não, têm luz no chão.
            meaning: No, they have floor lighting.
          - target: A do telemóvel ajuda.
            meaning: Your phone’s will help.
      cross-pond-stepping-stones:
        target: Pode-se atravessar o lago pelas pedras?
        english: Can we cross the pond on the stepping stones?
        responses:
          - target: Hoje está vedado.
            meaning: It’s roped off today.
          - target: Com cuidado, escorregam.
            meaning: Carefully; they’re slippery.
      these-symbols-masonic:
        isSmallTalk: true
        target: Estes símbolos são maçónicos?
        english: Are these symbols Masonic?
        responses:
          - target: Há quem diga que sim.
            meaning: Some say so.
          - target: Essa cruz é da Ordem de Cristo.
            meaning: That cross is the Order of Christ’s.
  castelo-dos-mouros:
    name: Castelo dos Mouros
    englishName: Moorish Castle
    kind: Castle
    scenario: museum
    position: [38.7926, -9.3893]
    matchRadiusM: 250
    note: >-
      The Moorish walls snake along a ridge high above the town. Keep your ticket handy, as the check is a woodland walk from the road. Give
      way on the narrow battlements, and hold on to hats and children in the wind.
    phrases:
      wall-walk-safe-wind:
        target: Com este vento, é seguro andar no adarve?
        english: Is the wall walk safe in this wind?
        responses:
          - target: Vá junto à muralha.
            meaning: Keep close to the wall.
          - target: A parte alta foi fechada.
            meaning: The high section has been closed.
      much-further-royal-tower:
        target: Falta muito para a Torre Real?
        english: Is it much further to the Royal Tower?
        responses:
          - target: Uns duzentos degraus.
            meaning: About two hundred steps.
          - target: É a última, ali no alto.
            meaning: It’s the last one, up there.
      walk-down-town-through:
        target: Posso descer à vila pela Vila Sassetti?
        english: Can I walk down to town through Vila Sassetti?
        responses:
          - target: Pode, antes de o portão fechar.
            meaning: Yes, before the gate shuts.
          - target: A esta hora vá por Santa Maria.
            meaning: At this hour, go by Santa Maria.
      go-into-cistern:
        target: Entra-se na cisterna?
        english: Can you go into the cistern?
        responses:
          - target: Sim, fica junto à entrada.
            meaning: Yes, it’s near the entrance.
          - target: Hoje vê-se só da porta.
            meaning: Only from the doorway today.
  palacio-nacional:
    name: Palácio Nacional de Sintra
    englishName: Sintra National Palace
    kind: Palace
    scenario: museum
    position: [38.7976, -9.3906]
    matchRadiusM: 90
    note: >-
      Two huge white chimneys mark the medieval royal palace in the town centre. Ask for “o Palácio da Vila”, or you may be sent up to Pena.
      Follow the one-way route, and look up in each room, as several are named after their ceilings.
    phrases:
      passed-coats-arms-room:
        target: Já passei a Sala dos Brasões?
        english: Have I passed the Coats of Arms Room?
        responses:
          - target: Ainda não, é na torre.
            meaning: Not yet; it’s in the tower.
          - target: Já, era a da cúpula dourada.
            meaning: Yes, it had the gilded dome.
      see-chimneys-from-inside:
        target: Veem-se as chaminés por dentro?
        english: Can you see the chimneys from inside?
        responses:
          - target: Na cozinha, olhe para cima.
            meaning: In the kitchen; look up.
          - target: Sim, quase no fim da visita.
            meaning: Yes, near the end of the visit.
      why-magpies-painted-ceiling:
        isSmallTalk: true
        target: Porque há pegas pintadas no teto?
        english: Why are there magpies painted on the ceiling?
        responses:
          - target: Diz a lenda que são as damas faladoras.
            meaning: Legend says they’re the gossiping ladies.
          - target: Por causa de um beijo do rei.
            meaning: Because of a kiss the king gave.
      which-king-was-confined:
        isSmallTalk: true
        target: Que rei esteve preso neste quarto?
        english: Which king was confined in this room?
        responses:
          - target: Dom Afonso Sexto.
            meaning: Afonso VI.
          - target: Afonso Sexto, durante nove anos.
            meaning: Afonso VI, for nine years.
  monserrate:
    name: Palácio de Monserrate
    englishName: Monserrate Palace
    kind: Palace
    scenario: museum
    position: [38.794, -9.4206]
    matchRadiusM: 350
    note: >-
      Francis Cook’s summer palace mixes Gothic, Indian and Moorish ornament above a botanical garden. The paths drop steeply from the gate,
      so save energy for the return.
    phrases:
      which-way-fern-valley:
        target: Por onde se vai ao Vale dos Fetos?
        english: Which way to the Fern Valley?
        responses:
          - target: Desça pela cascata.
            meaning: Go down past the waterfall.
          - target: É o caminho com mais sombra.
            meaning: It’s the shadiest path.
      may-lie-lawn:
        target: Podemos deitar-nos no relvado?
        english: May we lie on the lawn?
        responses:
          - target: Podem, se não estiver a ser regado.
            meaning: Yes, if it’s not being watered.
          - target: Hoje não, a relva está a recuperar.
            meaning: Not today; the grass is recovering.
      ruined-chapel-folly:
        isSmallTalk: true
        target: A capela em ruínas é falsa?
        english: Is the ruined chapel a folly?
        responses:
          - target: É, fizeram-na assim de propósito.
            meaning: Yes, it was made that way on purpose.
          - target: É, mas a árvore é bem real.
            meaning: Yes, but the tree is real enough.
      did-lord-byron-really:
        isSmallTalk: true
        target: Lord Byron esteve mesmo aqui?
        english: Did Lord Byron really come here?
        responses:
          - target: Esteve, ainda antes de haver este palácio.
            meaning: He did, before this palace was built.
          - target: Sim, e fala deste sítio num poema.
            meaning: Yes, and he mentions this place in a poem.
  piriquita:
    name: Piriquita
    scenario: pastelaria
    position: [38.7966, -9.3905]
    matchRadiusM: 50
    note: >-
      This bakery has been in the old town since 1862. Take a numbered ticket and ask for “travesseiros”, long pillows of egg and almond
      cream, to eat warm. If it is packed, try the second branch just up the lane.
    phrases:
      two-travesseiros-still-warm:
        target: Dois travesseiros ainda quentes, por favor.
        english: Two travesseiros, still warm, please.
        responses:
          - target: Saíram agora, não se queime.
            meaning: They’re just out; don’t burn yourself.
          - target: O próximo tabuleiro está a chegar.
            meaning: The next tray is on its way.
      travesseiro-filling-just-egg:
        target: O travesseiro leva só ovo e amêndoa?
        english: Is the travesseiro filling just egg and almond?
        responses:
          - target: E açúcar, e um segredo.
            meaning: And sugar, and a secret.
          - target: Leva mais coisas, quer ver a lista de alergénios?
            meaning: It has other things too; do you want the allergen list?
      queue-shorter-second-shop:
        target: A segunda loja tem menos fila?
        english: Is the queue shorter at your second shop?
        responses:
          - target: Costuma ter, é rua acima.
            meaning: Usually; it’s up the street.
          - target: Hoje está fechada.
            meaning: It’s closed today.
      where-shop-name-come:
        isSmallTalk: true
        target: De onde vem o nome da casa?
        english: Where does the shop’s name come from?
        responses:
          - target: Era a alcunha da fundadora.
            meaning: It was the founder’s nickname.
          - target: Dizem que foi ideia do rei Dom Carlos.
            meaning: They say it was King Carlos’s idea.
  queijadas-da-sapa:
    name: Queijadas da Sapa
    scenario: pastelaria
    position: [38.7977, -9.3877]
    matchRadiusM: 50
    note: >-
      Sapa’s little cheese and cinnamon tarts go back to the eighteenth century. Ask for “um pacote” to take a paper-wrapped roll away, or
      order one with tea in the tiny back room. The thin, hard case is meant to be eaten.
    phrases:
      packet-queijadas:
        target: Um pacote de queijadas, por favor.
        english: A packet of queijadas, please.
        responses:
          - target: Traz seis, chega?
            meaning: It has six; is that enough?
          - target: Um só? Olhe que desaparecem.
            meaning: Just one? They vanish fast.
      queijadas-taste-cheese:
        target: As queijadas sabem a queijo?
        english: Do the queijadas taste of cheese?
        responses:
          - target: Quase nada, sabem a canela.
            meaning: Hardly; they taste of cinnamon.
          - target: É queijo fresco, muito suave.
            meaning: It’s fresh cheese, very mild.
      eat-hard-shell-too:
        target: A casca dura também se come?
        english: Do you eat the hard shell too?
        responses:
          - target: Come-se tudo.
            meaning: You eat it all.
          - target: Sim, tem de ser estaladiça.
            meaning: Yes, it has to be crisp.
      table-palace-view-free:
        target: A mesa com vista para o palácio está vaga?
        english: Is the table with the palace view free?
        responses:
          - target: Vai vagar agora.
            meaning: It’s just coming free.
          - target: A salinha está cheia.
            meaning: The little room is full.
  estacao:
    name: Estação de Sintra
    englishName: Sintra Station
    scenario: train_station
    position: [38.7987, -9.3866]
    matchRadiusM: 120
    note: >-
      The line from Lisbon ends at this tiled station, a short walk from the old town. For Pena, ask for “o quatro três quatro”, bus 434,
      and check which way the queue runs. A polite “Não, obrigado” or “obrigada” is enough for the tour sellers outside.
    phrases:
      where-pena-stop:
        target: Onde para o quatro três quatro para a Pena?
        english: Where does the 434 to Pena stop?
        responses:
          - target: À saída, à direita.
            meaning: Outside, to the right.
          - target: Onde está aquela fila.
            meaning: Where that queue is.
      one-rossio-oriente:
        target: Este vai para o Rossio ou para o Oriente?
        english: Is this one for Rossio or Oriente?
        responses:
          - target: Rossio, o outro sai depois.
            meaning: Rossio; the other leaves later.
          - target: Oriente, mas pode mudar no Cacém.
            meaning: Oriente, but you can change at Cacém.
      walk-old-town-along:
        target: Chega-se à vila a pé pela Volta do Duche?
        english: Can I walk to the old town along Volta do Duche?
        responses:
          - target: Sim, é quase plano.
            meaning: Yes, it’s nearly level.
          - target: São quinze minutos, passando a câmara.
            meaning: It’s fifteen minutes, past the town hall.
      train-ticket-cover-ride:
        target: O bilhete do comboio serve para subir aos palácios?
        english: Does the train ticket cover the ride up to the palaces?
        responses:
          - target: Só se for o combinado.
            meaning: Only if it’s the combined one.
          - target: Não, o autocarro é à parte.
            meaning: No, the bus is separate.
  cabo-da-roca:
    name: Cabo da Roca
    englishName: Cape Roca
    kind: Viewpoint
    scenario: outdoor_sight
    position: [38.7804, -9.4989]
    matchRadiusM: 300
    note: >-
      A lighthouse and a stone cross mark the westernmost point of mainland Europe. Gusts are fierce and the cliff edge crumbles, so stay
      behind the fence.
    phrases:
      still-bus-after-sunset:
        target: Ainda há autocarro depois do pôr do sol?
        english: Is there still a bus after sunset?
        responses:
          - target: Para Sintra ou para Cascais?
            meaning: To Sintra or Cascais?
          - target: Veja bem o horário, são poucos.
            meaning: Check the timetable; there are few.
      issue-westernmost-point-certificate:
        target: Passam o certificado do ponto mais ocidental?
        english: Do you issue the westernmost point certificate?
        responses:
          - target: Sim, que nome escrevo?
            meaning: Yes, what name shall I write?
          - target: É no posto de turismo.
            meaning: That’s at the tourist office.
      trail-ursa-beach-dangerous:
        target: O trilho para a Ursa é perigoso?
        english: Is the trail to Ursa beach dangerous?
        responses:
          - target: É, muito íngreme e com pedras soltas.
            meaning: Yes, very steep, with loose stones.
          - target: Não aconselho a descida.
            meaning: I don’t advise going down.
      what-verse-monument-say:
        isSmallTalk: true
        target: O que diz o verso no padrão?
        english: What does the verse on the monument say?
        responses:
          - target: Que aqui acaba a terra e começa o mar.
            meaning: That the land ends here and the sea begins.
          - target: É de Camões, sobre o fim da terra.
            meaning: It’s by Camões, about the land’s end.
  capuchos:
    name: Convento dos Capuchos
    englishName: Convent of the Capuchos
    kind: Convent
    scenario: museum
    position: [38.7843, -9.4381]
    matchRadiusM: 200
    note: >-
      Franciscan friars lived among the boulders here in tiny cells lined with cork. It is remote and quiet, so arrange your return before
      you arrive.
    phrases:
      signal-here-call-car:
        target: Há rede aqui para chamar um táxi?
        english: Is there a signal here to call a taxi?
        responses:
          - target: Pouca, tente no estacionamento.
            meaning: Not much; try the car park.
          - target: Eu ligo para os táxis.
            meaning: I’ll ring for a taxi.
      where-friar-honorio-cave:
        target: Onde é a gruta de Frei Honório?
        english: Where is Friar Honório’s cave?
        responses:
          - target: Na mata, acima do convento.
            meaning: In the wood above the convent.
          - target: Siga o trilho depois da horta.
            meaning: Follow the path past the kitchen garden.
      why-did-they-line:
        isSmallTalk: true
        target: Porque forraram tudo com cortiça?
        english: Why did they line everything with cork?
        responses:
          - target: Contra o frio e a humidade.
            meaning: Against the cold and damp.
          - target: Era o que a serra dava.
            meaning: It was what the hills provided.
      did-friars-fit-through:
        isSmallTalk: true
        target: Os frades cabiam nestas portas?
        english: Did the friars fit through these doors?
        responses:
          - target: Curvados, por humildade.
            meaning: Stooping, out of humility.
          - target: Sim, e dormiam no chão.
            meaning: Yes, and they slept on the floor.
  queluz:
    name: Palácio Nacional de Queluz
    englishName: Queluz Palace
    kind: Palace
    scenario: museum
    position: [38.7505, -9.259]
    matchRadiusM: 250
    note: >-
      This rococo summer palace lies between Lisbon and Sintra. Say “palácio e jardins” at the desk if you want both, and keep your ticket.
      Ask for “o canal dos azulejos”, the tiled canal, which lies below the formal gardens.
    phrases:
      fountains-running-today:
        target: As fontes estão ligadas hoje?
        english: Are the fountains running today?
        responses:
          - target: Só a certas horas.
            meaning: Only at certain times.
          - target: Não, estamos a poupar água.
            meaning: No, we’re saving water.
      which-don-quixote-room:
        target: Qual é o quarto Dom Quixote?
        english: Which is the Don Quixote room?
        responses:
          - target: O que parece redondo.
            meaning: The one that looks round.
          - target: Aquele onde nasceu e morreu Dom Pedro.
            meaning: The one where King Pedro was born and died.
      lusitano-horses-perform-here:
        target: Os cavalos lusitanos atuam aqui?
        english: Do the Lusitano horses perform here?
        responses:
          - target: Os espetáculos são em Belém.
            meaning: The shows are in Belém.
          - target: Aqui ficam só as cavalariças.
            meaning: Only the stables are here.
      did-they-really-go:
        isSmallTalk: true
        target: Andavam mesmo de barco no canal dos azulejos?
        english: Did they really go boating on the tiled canal?
        responses:
          - target: Andavam, fechavam as comportas.
            meaning: They did; they closed the sluices.
          - target: Sim, com música a tocar.
            meaning: Yes, with music playing.
  seteais:
    name: Palácio de Seteais
    englishName: Seteais Palace
    scenario: hotel
    position: [38.7962, -9.3988]
    matchRadiusM: 130
    note: >-
      This eighteenth-century palace on the Monserrate road is now a hotel. Walk through the arch for the view, then turn round to see it
      frame Pena. To go indoors, tell the doorman that you have come for tea or a drink, and dress neatly.
    phrases:
      non-guests-go-viewpoint:
        target: Quem não é hóspede pode ir ao miradouro?
        english: Can non-guests go to the viewpoint?
        responses:
          - target: Pode, passando o arco.
            meaning: Yes, through the arch.
          - target: Hoje há um casamento.
            meaning: There’s a wedding today.
      tea-frescoed-room:
        target: Podemos lanchar na sala dos frescos?
        english: Can we have tea in the frescoed room?
        responses:
          - target: Vou preparar uma mesa.
            meaning: I’ll get a table ready.
          - target: Hoje servimos no terraço.
            meaning: We’re serving on the terrace today.
      room-face-pena-sea:
        target: O meu quarto dá para a Pena ou para o mar?
        english: Does my room face Pena or the sea?
        responses:
          - target: Para o jardim, com o mar ao longe.
            meaning: The garden, with the sea in the distance.
          - target: Para a serra.
            meaning: The hills.
      true-echo-repeats-sigh:
        isSmallTalk: true
        target: É verdade que o eco repete sete ais?
        english: Is it true that the echo repeats a sigh seven times?
        responses:
          - target: É a lenda, experimente!
            meaning: That’s the legend; try it!
          - target: Eu nunca ouvi mais de um.
            meaning: I’ve never heard more than one.
  lawrences:
    name: Lawrence’s Hotel
    scenario: hotel
    position: [38.7961, -9.3925]
    matchRadiusM: 50
    note: >-
      Open since 1764, Lawrence’s claims to be the oldest hotel in the Iberian Peninsula. Rooms have names rather than numbers, so learn
      yours at check-in. If you have come because of Byron, ask reception about tea in the sitting rooms.
    phrases:
      how-get-by-car:
        target: Como chego de carro, com o centro cortado?
        english: How do I get there by car with the centre closed?
        responses:
          - target: Diga ao agente que tem reserva.
            meaning: Tell the officer you have a booking.
          - target: Enviamos-lhe o percurso.
            meaning: We’ll send you the route.
      byron-room:
        target: Podemos ficar no quarto do Byron?
        english: Could we have the Byron room?
        responses:
          - target: Está livre, por sorte.
            meaning: It’s free, luckily.
          - target: Está ocupado até domingo.
            meaning: It’s taken until Sunday.
      light-fire-evening:
        target: Acendem a lareira à noite?
        english: Do you light the fire in the evening?
        responses:
          - target: Quando arrefece, sim.
            meaning: When it turns cold, yes.
          - target: Só no inverno.
            meaning: Only in winter.
      hotel-novel-maias:
        isSmallTalk: true
        target: É este o hotel que aparece no romance Os Maias?
        english: Is this the hotel in the novel The Maias?
        responses:
          - target: É, o Eça era cliente.
            meaning: Yes, its author Eça was a guest.
          - target: É, temos o livro na biblioteca.
            meaning: Yes, we have the book in the library.
  adega-de-colares:
    name: Adega Regional de Colares
    englishName: Colares Winery
    scenario: winery
    position: [38.8037, -9.449]
    matchRadiusM: 100
    note: >-
      Founded in 1931, this cooperative makes wine from ungrafted vines grown in sand by the Atlantic. Book a tasting, and ask for “chão de
      areia” to be sure of the sand-grown wine. The red is “Ramisco” and the white “Malvasia”.
    phrases:
      taste-sand-grown-ramisco:
        target: Queria provar o Ramisco de chão de areia.
        english: I’d like to taste the sand-grown Ramisco.
        responses:
          - target: É tinto, com muita acidez.
            meaning: It’s a red, with lots of acidity.
          - target: Há pouco, sirvo só um copo.
            meaning: There’s little; I’ll pour just one glass.
      malvasia-salty-edge:
        target: A Malvasia tem um toque salgado?
        english: Does the Malvasia have a salty edge?
        responses:
          - target: Tem, é o vento do mar.
            meaning: It does; it’s the sea wind.
          - target: Prove com ostras.
            meaning: Try it with oysters.
      how-did-vines-escape:
        isSmallTalk: true
        target: Como é que as vinhas escaparam à filoxera?
        english: How did the vines escape phylloxera?
        responses:
          - target: O inseto não vive na areia.
            meaning: The insect can’t live in sand.
          - target: Foi a areia que as salvou.
            meaning: It was the sand that saved them.
      why-bottles-so-small:
        isSmallTalk: true
        target: Porque é que as garrafas são tão pequenas?
        english: Why are the bottles so small?
        responses:
          - target: A produção é mínima.
            meaning: Production is tiny.
          - target: Assim chega para mais gente.
            meaning: That way it goes round more people.
  praia-das-macas:
    name: Praia das Maçãs
    scenario: beach
    position: [38.8253, -9.4697]
    matchRadiusM: 250
    note: >-
      A stream runs across this family beach at the end of Sintra’s vintage tram line. The surf is strong, so ask the lifeguard where to
      swim and keep children out of the stream. Check the last “elétrico” before you settle, as the tram is seasonal.
    phrases:
      tram-sintra-running-today:
        target: O elétrico para Sintra circula hoje?
        english: Is the tram to Sintra running today?
        responses:
          - target: Circula, sai do outro lado da estrada.
            meaning: It is; it leaves from across the road.
          - target: Hoje não, vá de autocarro.
            meaning: Not today; take the bus.
      children-play-stream:
        target: As crianças podem brincar na ribeira?
        english: Can the children play in the stream?
        responses:
          - target: É melhor não, a água não é limpa.
            meaning: Better not; the water isn’t clean.
          - target: Fiquem antes deste lado.
            meaning: Stay on this side instead.
      walk-azenhas-mar:
        target: Dá para ir a pé às Azenhas do Mar?
        english: Can you walk to Azenhas do Mar?
        responses:
          - target: Vinte minutos para norte.
            meaning: Twenty minutes north.
          - target: Sim, mas longe da falésia.
            meaning: Yes, but keep away from the cliff.
      why-called-apple-beach:
        isSmallTalk: true
        target: Porque se chama Praia das Maçãs?
        english: Why is it called Apple Beach?
        responses:
          - target: O rio trazia maçãs dos pomares.
            meaning: The river brought apples from the orchards.
          - target: Vinham a boiar desde Colares.
            meaning: They floated down from Colares.
