name: Faro
countryCode: PT
position: [37.016, -7.935]
radiusKm: 12
venues:
  aeroporto:
    name: Aeroporto de Faro
    englishName: Faro Airport
    scenario: airport
    position: [37.0203, -7.9686]
    matchRadiusM: 1100
    note: >-
      The Algarve’s airport lies beside the lagoon, a short ride from Faro. It has no railway station, so ask for the bus to the “terminal
      rodoviário” and walk on from there for trains. Leave time for passport queues on British flights.
    phrases:
      which-bus-connects-faro:
        target: Que autocarro vai para a estação de Faro?
        english: Which bus goes to Faro station?
        responses:
          - target: O dezasseis, saia no terminal.
            meaning: The sixteen; get off at the bus station.
          - target: O do centro, depois anda dois minutos.
            meaning: The town one, then walk two minutes.
      where-drivers-albufeira-wait:
        target: Onde encontro o motorista que me leva a Albufeira?
        english: Where do I find the driver who’s taking me to Albufeira?
        responses:
          - target: Nas chegadas, deve ter uma placa com o seu nome.
            meaning: In arrivals; they should have a sign with your name.
          - target: Com que empresa marcou?
            meaning: Which company did you book with?
      where-golf-clubs-come:
        target: Onde saem os tacos de golfe?
        english: Where do golf clubs come out?
        responses:
          - target: No tapete dos volumes grandes.
            meaning: On the outsize belt.
          - target: Ao fundo, demoram mais.
            meaning: At the far end; they take longer.
      direct-service-lagos-portimao:
        target: Há ligação direta a Lagos ou Portimão?
        english: Is there a direct service to Lagos or Portimão?
        responses:
          - target: Há um autocarro, veja o horário.
            meaning: There’s a coach; check the timetable.
          - target: A esta hora, só a partir de Faro.
            meaning: At this hour, only from Faro.
  se-de-faro:
    name: Sé de Faro
    englishName: Faro Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [37.0133, -7.9349]
    matchRadiusM: 55
    note: >-
      The cathedral stands on a square of orange trees inside the old walls. Buy your ticket at the gate and ask for “a torre” to see over
      the Ria Formosa. The bells hang right beside you at the top, so be ready for them to strike.
    phrases:
      see-whole-lagoon-from:
        target: Da torre vê-se a ria toda?
        english: Can you see the whole lagoon from the tower?
        responses:
          - target: Até às ilhas.
            meaning: As far as the islands.
          - target: Sim, e os aviões a aterrar.
            meaning: Yes, and the planes landing.
      why-organ-chinese-designs:
        isSmallTalk: true
        target: Porque é que o órgão tem desenhos chineses?
        english: Why does the organ have Chinese designs?
        responses:
          - target: Era moda no século dezoito.
            meaning: It was the fashion in the eighteenth century.
          - target: Foi pintado cá, a imitar laca.
            meaning: It was painted here to imitate lacquer.
      was-english-who-burned:
        isSmallTalk: true
        target: Foram os ingleses que queimaram a Sé?
        english: Was it the English who burned the cathedral?
        responses:
          - target: Foram, no tempo de Isabel Primeira.
            meaning: Yes, in Elizabeth I’s time.
          - target: Sim, e levaram os livros do bispo!
            meaning: Yes, and they took the bishop’s books!
      eat-oranges-square:
        isSmallTalk: true
        target: As laranjas do largo comem-se?
        english: Can you eat the oranges in the square?
        responses:
          - target: São amargas.
            meaning: They’re bitter.
          - target: Só em compota.
            meaning: Only as marmalade.
  igreja-do-carmo:
    name: Igreja do Carmo
    englishName: Carmo Church
    kind: Church
    scenario: place_of_worship
    position: [37.02, -7.9347]
    matchRadiusM: 55
    note: >-
      This baroque church was gilded with Brazilian gold. Ask for the “Capela dos Ossos”, which is in the garden behind. The bones are those
      of Carmelite friars, so touch nothing and keep your voice down.
    phrases:
      bone-chapel-back-garden:
        target: A capela dos ossos é no quintal?
        english: Is the bone chapel in the back garden?
        responses:
          - target: É, passe pela sacristia.
            meaning: Yes, go through the sacristy.
          - target: Pela porta à direita do altar.
            meaning: By the door right of the altar.
      how-many-skulls-walls:
        isSmallTalk: true
        answerInput: number
        target: Quantas caveiras há nas paredes?
        english: How many skulls are in the walls?
        responses:
          - target: Mais de mil.
            meaning: Over a thousand.
          - target: Umas mil e duzentas.
            meaning: About twelve hundred.
      did-gold-altars-come:
        isSmallTalk: true
        target: O ouro dos altares veio do Brasil?
        english: Did the gold on the altars come from Brazil?
        responses:
          - target: Veio, no século dezoito.
            meaning: Yes, in the eighteenth century.
          - target: Sim, é folha sobre madeira.
            meaning: Yes, it’s leaf on wood.
      these-statues-carried-through:
        isSmallTalk: true
        target: Estes andores saem à rua?
        english: Are these statues carried through the streets?
        responses:
          - target: Saem, na Quaresma.
            meaning: Yes, in Lent.
          - target: O da Senhora sai em julho.
            meaning: Our Lady’s goes out in July.
  museu-municipal:
    name: Museu Municipal de Faro
    englishName: Faro Municipal Museum
    scenario: museum
    position: [37.0128, -7.9337]
    matchRadiusM: 50
    note: >-
      The town museum fills a Renaissance convent behind the cathedral. Ask for “o mosaico do Oceano”, the Roman sea god, and keep behind
      its rail. Go upstairs as well, where the paintings are easy to miss.
    phrases:
      where-mosaic-god-oceanus:
        target: Onde está o mosaico do deus Oceano?
        english: Where’s the mosaic of the god Oceanus?
        responses:
          - target: Na sala junto ao claustro.
            meaning: In the room off the cloister.
          - target: Tem uma sala só para ele.
            meaning: It has a room to itself.
      was-ossonoba-roman-name:
        isSmallTalk: true
        target: Ossónoba era o nome romano de Faro?
        english: Was Ossonoba the Roman name for Faro?
        responses:
          - target: Era, fica debaixo de nós.
            meaning: Yes, it lies beneath us.
          - target: Sim, era um porto importante.
            meaning: Yes, it was an important port.
      was-convent-really-cork:
        isSmallTalk: true
        target: O convento foi mesmo uma fábrica de cortiça?
        english: Was the convent really a cork factory?
        responses:
          - target: Foi, depois de saírem as freiras.
            meaning: Yes, after the nuns left.
          - target: Foi, até ao século passado.
            meaning: Yes, until the last century.
      which-legends-these-paintings:
        isSmallTalk: true
        target: Que lendas contam estes quadros?
        english: Which legends do these paintings tell?
        responses:
          - target: As das mouras encantadas.
            meaning: Those of the enchanted Moorish maidens.
          - target: Essa é a das amendoeiras.
            meaning: That one is about the almond trees.
  arco-da-vila:
    name: Arco da Vila
    kind: Monument
    scenario: outdoor_sight
    position: [37.0147, -7.9348]
    matchRadiusM: 40
    note: >-
      This neoclassical gate leads into the old town, with storks nesting on top. Cars share the passage, so keep to the side as you look
      for the Moorish arch within. Ask at the tourist office next door whether you can go up.
    phrases:
      where-arab-gateway:
        target: Onde está a porta árabe?
        english: Where’s the Arab gateway?
        responses:
          - target: Dentro do arco, à direita.
            meaning: Inside the arch, on the right.
          - target: Passou por ela agora mesmo.
            meaning: You’ve just walked past it.
      guitar-recital-above-arch:
        target: Há recital de guitarra por cima do arco?
        english: Is there a guitar recital above the arch?
        responses:
          - target: Pergunte no turismo, ao lado.
            meaning: Ask at the tourist office next door.
          - target: Costuma haver, veja o cartaz.
            meaning: There usually is; see the poster.
      storks-stay-all-year:
        isSmallTalk: true
        target: As cegonhas ficam cá todo o ano?
        english: Do the storks stay all year?
        responses:
          - target: Muitas já não migram.
            meaning: Many no longer migrate.
          - target: Sim, as crias nascem na primavera.
            meaning: Yes, the chicks hatch in spring.
      which-saint-niche:
        isSmallTalk: true
        target: Que santo está no nicho?
        english: Which saint is in the niche?
        responses:
          - target: São Tomás de Aquino.
            meaning: Saint Thomas Aquinas.
          - target: O padroeiro de Faro.
            meaning: Faro’s patron.
  estacao:
    name: Estação de Faro
    englishName: Faro Station
    scenario: train_station
    position: [37.0187, -7.9397]
    matchRadiusM: 120
    note: >-
      Faro is the junction for Lisbon expresses and the slow Algarve line. Ask “É para Lagos?” or “É para Tavira?” before boarding, as the
      regional trains look alike in both directions. Lisbon trains need a reserved seat.
    phrases:
      stopping-train-tavira-lagos:
        target: Este regional vai para Tavira ou para Lagos?
        english: Is this stopping train for Tavira or Lagos?
        responses:
          - target: Tavira, e segue para Vila Real.
            meaning: Tavira, and on to Vila Real.
          - target: Lagos, o seu é na outra linha.
            meaning: Lagos; yours is on the other platform.
      albufeira-station-near-beach:
        target: A estação de Albufeira fica perto da praia?
        english: Is Albufeira station near the beach?
        responses:
          - target: Não, fica nas Ferreiras.
            meaning: No, it’s at Ferreiras.
          - target: Ainda precisa de autocarro.
            meaning: You’ll still need a bus.
      train-from-here-seville:
        target: Há comboio daqui para Sevilha?
        english: Is there a train from here to Seville?
        responses:
          - target: Não, só autocarro.
            meaning: No, only a coach.
          - target: A linha acaba na fronteira.
            meaning: The line ends at the border.
      olhao-ferry-pier-far:
        target: Em Olhão, o cais dos barcos é longe da estação?
        english: In Olhão, is the ferry pier far from the station?
        responses:
          - target: É um quarto de hora a pé.
            meaning: It’s a quarter of an hour’s walk.
          - target: Não, vá em direção aos mercados.
            meaning: No, head for the markets.
  praia-de-faro:
    name: Praia de Faro
    englishName: Faro Beach
    scenario: beach
    position: [37.0065, -7.9945]
    matchRadiusM: 600
    note: >-
      Faro’s beach is a long sand spit beyond the airport, reached by a bridge. Locals call it “a Ilha”. Ask for “o lado da ria” for the
      calm lagoon side, and follow the flags on the ocean side; the bus spares you the summer queue for the bridge.
    phrases:
      boat-back-town:
        target: Há barco de volta para a cidade?
        english: Is there a boat back to town?
        responses:
          - target: No verão, sai do cais da ria.
            meaning: In summer, from the lagoon pier.
          - target: Agora só o autocarro.
            meaning: Only the bus now.
      water-warmer-lagoon-side:
        target: Do lado da ria a água é mais quente?
        english: Is the water warmer on the lagoon side?
        responses:
          - target: É, mas atenção à corrente.
            meaning: Yes, but watch the current.
          - target: É, só que lá não há vigilância.
            meaning: Yes, but there’s no lifeguard there.
      better-leave-car-before:
        target: É melhor deixar o carro antes da ponte?
        english: Is it better to leave the car before the bridge?
        responses:
          - target: Em agosto, sem dúvida.
            meaning: In August, definitely.
          - target: Hoje há lugar na ilha.
            meaning: There’s room on the island today.
      what-people-gathering-low:
        isSmallTalk: true
        target: O que apanham na maré baixa?
        english: What are people gathering at low tide?
        responses:
          - target: Conquilhas, na rebentação.
            meaning: Wedge clams, in the surf.
          - target: Amêijoa, mas os viveiros têm dono.
            meaning: Clams, but the beds are privately owned.
  ilha-deserta:
    name: Ilha Deserta
    englishName: Deserta Island
    scenario: beach
    position: [36.966, -7.874]
    matchRadiusM: 600
    note: >-
      Barreta island is a sandbar with one restaurant and almost no shade. It is reached only by boat, so know your return time before you
      walk off.
    phrases:
      when-last-boat-leave:
        answerInput: time
        target: A que horas sai o último barco da ilha?
        english: When does the last boat leave the island?
        responses:
          - target: Às cinco e meia, não se atrase.
            meaning: At half past five; don’t be late.
          - target: Veja a hora no seu bilhete.
            meaning: Check the time on your ticket.
      boardwalk-reach-cape-santa:
        target: O passadiço chega ao Cabo de Santa Maria?
        english: Does the boardwalk reach Cape Santa Maria?
        responses:
          - target: Chega, é o ponto mais a sul do continente.
            meaning: Yes, it’s mainland Portugal’s southernmost point.
          - target: Sim, e pode voltar pela praia.
            meaning: Yes, and you can return along the beach.
      water-sold-anywhere-but:
        target: Há água à venda fora do restaurante?
        english: Is water sold anywhere but the restaurant?
        responses:
          - target: Não, não há mais nada.
            meaning: No, there’s nothing else.
          - target: Só no apoio de praia.
            meaning: Only at the beach kiosk.
      swim-by-breakwater:
        target: Pode-se nadar junto ao molhe?
        english: Can we swim by the breakwater?
        responses:
          - target: Não, a corrente da barra é perigosa.
            meaning: No, the current in the inlet is dangerous.
          - target: Vá para a zona vigiada.
            meaning: Go to the lifeguarded area.
  porta-nova:
    name: Cais da Porta Nova
    englishName: Porta Nova Pier
    kind: Ferry Pier
    scenario: boat_cable_car
    position: [37.0125, -7.9368]
    matchRadiusM: 80
    note: >-
      Boats for the Ria Formosa islands leave from this pier below the old walls. Several companies share it, so check whose boat your
      ticket is for.
    phrases:
      boat-farol-deserta:
        target: Este barco vai para o Farol ou para a Deserta?
        english: Is this boat for Farol or Deserta?
        responses:
          - target: Para o Farol.
            meaning: For Farol.
          - target: Para a Deserta, é outra empresa.
            meaning: For Deserta; that’s another company.
      what-difference-between-ferry:
        target: Qual é a diferença entre o barco da carreira e a lancha?
        english: What’s the difference between the ferry and the speedboat?
        responses:
          - target: A lancha leva metade do tempo.
            meaning: The speedboat takes half the time.
          - target: A carreira é mais barata.
            meaning: The ferry is cheaper.
      will-see-flamingos-lagoon:
        target: Veem-se flamingos no passeio pela ria?
        english: Will we see flamingos on the lagoon trip?
        responses:
          - target: Mais no outono e no inverno.
            meaning: More in autumn and winter.
          - target: Não prometo, mas há colhereiros.
            meaning: No promises, but there are spoonbills.
      lunch-culatra-return-today:
        target: Dá para almoçar na Culatra e voltar hoje?
        english: Can we have lunch on Culatra and return today?
        responses:
          - target: Dá, se for neste.
            meaning: Yes, if you take this one.
          - target: De Olhão há mais barcos.
            meaning: There are more boats from Olhão.
  milreu:
    name: Ruínas Romanas de Milreu
    englishName: Milreu Roman Ruins
    kind: Roman Ruins
    scenario: museum
    position: [37.0953, -7.904]
    matchRadiusM: 150
    note: >-
      This Roman villa at Estoi is known for its mosaics of plump fish. Ask at the desk for the plan and for “os mosaicos dos peixes”, and
      keep off the ancient floors. Check the bus back to Faro before you start round.
    phrases:
      where-fish-mosaics:
        target: Onde estão os mosaicos dos peixes?
        english: Where are the fish mosaics?
        responses:
          - target: Nas termas e à volta do templo.
            meaning: In the baths and round the temple.
          - target: Veja dentro do tanque pequeno.
            meaning: Look inside the small pool.
      go-into-house-round:
        target: Pode-se entrar na casa com torres redondas?
        english: Can we go into the house with round turrets?
        responses:
          - target: Pode, tem ruínas por baixo.
            meaning: Yes, it has ruins underneath.
          - target: Hoje está trancada.
            meaning: It’s locked today.
      why-fish-so-fat:
        isSmallTalk: true
        target: Porque é que os peixes são tão gordos?
        english: Why are the fish so fat?
        responses:
          - target: Debaixo de água pareciam normais.
            meaning: Under water they looked normal.
          - target: Diz-se que é um truque de ótica.
            meaning: It’s said to be an optical trick.
      did-temple-become-church:
        isSmallTalk: true
        target: O templo passou a ser igreja?
        english: Did the temple become a church?
        responses:
          - target: Sim, até tinha batistério.
            meaning: Yes, it even had a baptistery.
          - target: Sim, e depois houve um cemitério islâmico.
            meaning: Yes, and later there was an Islamic cemetery.
  palacio-de-estoi:
    name: Pousada Palácio de Estoi
    englishName: Estoi Palace
    scenario: hotel
    position: [37.0967, -7.8955]
    matchRadiusM: 130
    note: >-
      This pink rococo-style palace north of Faro is now a hotel. Ask at reception before looking round the salons and tiled gardens.
    phrases:
      may-see-salons-without:
        target: Podemos ver os salões sem ficar no hotel?
        english: May we see the salons without staying here?
        responses:
          - target: Podem, se não houver evento.
            meaning: Yes, if there’s no event.
          - target: Podem, e também servimos bebidas no terraço.
            meaning: You may, and we serve drinks on the terrace too.
      bedrooms-pink-palace:
        target: Os quartos ficam no palácio cor-de-rosa?
        english: Are the bedrooms in the pink palace?
        responses:
          - target: Não, na ala nova.
            meaning: No, in the new wing.
          - target: Ficam ao lado, todos com varanda.
            meaning: They’re alongside, all with balconies.
      where-grotto-three-graces:
        target: Onde é a gruta das Três Graças?
        english: Where’s the grotto of the Three Graces?
        responses:
          - target: Por baixo da escadaria.
            meaning: Under the staircase.
          - target: No jardim de baixo, se estiver aberto.
            meaning: In the lower garden, if it’s open.
      walk-milreu-ruins:
        target: Dá para ir a pé às ruínas de Milreu?
        english: Can we walk to the Milreu ruins?
        responses:
          - target: Sim, atravessando a aldeia.
            meaning: Yes, through the village.
          - target: Sim, mas veja se abrem hoje.
            meaning: Yes, but check they’re open today.
  mercado:
    name: Mercado Municipal de Faro
    englishName: Faro Market
    kind: Market
    scenario: market
    position: [37.0206, -7.929]
    matchRadiusM: 80
    note: >-
      Faro’s covered market is where residents buy their fish and fruit. Ask “Posso provar?” before choosing figs or almonds, and look for
      “alfarroba”, carob. At the fish counters, say how many you are feeding and let them pick.
    phrases:
      these-clams-from-ria:
        target: Estas amêijoas são da Ria Formosa?
        english: Are these clams from the Ria Formosa?
        responses:
          - target: São, amêijoa boa, já depurada.
            meaning: Yes, the best kind, already purged.
          - target: Essas não, são de fora.
            meaning: Not those; they’re from elsewhere.
      dried-figs-stuffed-almond:
        target: Tem figos secos recheados com amêndoa?
        english: Do you have dried figs stuffed with almond?
        responses:
          - target: Tenho, e estrelas de figo.
            meaning: Yes, and fig stars.
          - target: Só no fim do verão.
            meaning: Only in late summer.
      how-use-carob-flour:
        target: Como se usa a farinha de alfarroba?
        english: How do you use carob flour?
        responses:
          - target: Em bolos, como o cacau.
            meaning: In cakes, like cocoa.
          - target: Misture com farinha normal.
            meaning: Mix it with ordinary flour.
      what-muxama:
        target: O que é a muxama?
        english: What is muxama?
        responses:
          - target: Lombo de atum seco.
            meaning: Dried tuna loin.
          - target: O presunto do mar, corte fino.
            meaning: The ham of the sea; slice it thin.
