name: Guimarães
countryCode: PT
position: [41.443, -8.293]
radiusKm: 14
venues:
  castelo:
    name: Castelo de Guimarães
    englishName: Guimarães Castle
    kind: Castle
    scenario: museum
    position: [41.4479, -8.2904]
    matchRadiusM: 70
    note: >-
      Portugal thinks of this small granite castle as its birthplace. Ask for the “bilhete conjunto” if you will also see the ducal palace
      below. Go in single file along the wall walk, and let people off the keep’s wooden bridge before crossing.
    phrases:
      enter-keep-by-bridge:
        target: Entra-se na torre de menagem pela ponte?
        english: Do you enter the keep by the bridge?
        responses:
          - target: Sim, a partir da muralha.
            meaning: Yes, from the wall.
          - target: Hoje a torre está fechada.
            meaning: The keep is closed today.
      was-afonso-henriques-really:
        isSmallTalk: true
        target: Afonso Henriques nasceu mesmo aqui?
        english: Was Afonso Henriques really born here?
        responses:
          - target: Em Guimarães, ninguém duvida!
            meaning: In Guimarães, nobody doubts it!
          - target: É a tradição, provas não há.
            meaning: That’s the tradition; there’s no proof.
      who-was-countess-mumadona:
        isSmallTalk: true
        target: Quem foi a condessa Mumadona?
        english: Who was Countess Mumadona?
        responses:
          - target: Mandou fazer o primeiro castelo.
            meaning: She had the first castle built.
          - target: A fundadora da cidade.
            meaning: The town’s founder.
      baptismal-font-chapel:
        isSmallTalk: true
        target: A pia onde batizaram o rei está naquela capela?
        english: Is the font where the king was baptised in that chapel?
        responses:
          - target: Está, em São Miguel.
            meaning: Yes, in São Miguel.
          - target: Sim, a caminho do paço.
            meaning: Yes, on the way to the palace.
  paco-dos-duques:
    name: Paço dos Duques de Bragança
    englishName: Palace of the Dukes of Braganza
    kind: Palace
    scenario: museum
    position: [41.4465, -8.291]
    matchRadiusM: 80
    note: >-
      The first Duke of Bragança’s palace bristles with brick chimneys. Say at the desk whether you want the castle too, as there is a joint
      ticket. The route is one-way; keep your hands and flash away from the huge tapestries.
    phrases:
      joint-ticket-castle:
        target: Há bilhete conjunto com o castelo?
        english: Is there a joint ticket with the castle?
        responses:
          - target: Há, fica mais barato.
            meaning: Yes, it works out cheaper.
          - target: Há, comece por aqui.
            meaning: Yes, start here.
      pastrana-tapestries-originals:
        isSmallTalk: true
        target: As tapeçarias de Pastrana são as originais?
        english: Are the Pastrana tapestries the originals?
        responses:
          - target: São cópias, as originais estão em Espanha.
            meaning: They’re copies; the originals are in Spain.
          - target: Não, mas foram tecidas à mão.
            meaning: No, but they were woven by hand.
      ceiling-meant-upturned-ship:
        isSmallTalk: true
        target: O teto imita um barco ao contrário?
        english: Is the ceiling meant to be an upturned ship?
        responses:
          - target: Parece, é todo em castanho.
            meaning: It looks it; it’s all chestnut.
          - target: Sim, como o casco de uma nau.
            meaning: Yes, like a ship’s hull.
      how-many-chimneys-palace:
        isSmallTalk: true
        answerInput: number
        target: Quantas chaminés tem o paço?
        english: How many chimneys does the palace have?
        responses:
          - target: Trinta e nove.
            meaning: Thirty-nine.
          - target: Muitas, veem-se bem do castelo.
            meaning: Lots; you get a good view of them from the castle.
  alberto-sampaio:
    name: Museu de Alberto Sampaio
    englishName: Alberto Sampaio Museum
    scenario: museum
    position: [41.4426, -8.2922]
    matchRadiusM: 40
    note: >-
      The museum occupies the cloister of the old collegiate church. Ask for “o loudel”, the padded tunic that King João I wore at
      Aljubarrota in 1385. Its room is kept dim to protect the cloth, so do not use a torch or flash.
    phrases:
      where-king-joao-battle:
        target: Onde está o loudel de Dom João?
        english: Where is King João’s battle tunic?
        responses:
          - target: Na sala de Aljubarrota.
            meaning: In the Aljubarrota room.
          - target: Lá em cima, com pouca luz.
            meaning: Upstairs, in low light.
      cloister-open-summer-nights:
        target: O claustro abre à noite no verão?
        english: Does the cloister open on summer nights?
        responses:
          - target: Em certas datas, sim.
            meaning: On certain dates, yes.
          - target: Este ano ainda não sabemos.
            meaning: We don’t know yet this year.
      was-silver-triptych-taken:
        isSmallTalk: true
        target: O tríptico de prata foi tirado aos castelhanos?
        english: Was the silver triptych taken from the Castilians?
        responses:
          - target: É o que diz a lenda.
            meaning: That’s what legend says.
          - target: Terá sido oferta do rei.
            meaning: It was probably the king’s gift.
      did-these-frescoes-come:
        isSmallTalk: true
        target: Estes frescos vieram de outras igrejas?
        english: Did these frescoes come from other churches?
        responses:
          - target: Sim, foram tirados das paredes.
            meaning: Yes, they were lifted from the walls.
          - target: De igrejas aqui do norte.
            meaning: From churches here in the north.
  oliveira:
    name: Igreja de Nossa Senhora da Oliveira
    englishName: Church of Our Lady of the Olive Tree
    kind: Church
    scenario: place_of_worship
    position: [41.4429, -8.2925]
    matchRadiusM: 40
    note: >-
      The town grew up around this church and its olive tree. Ask for “o Largo da Oliveira” if you are lost in the lanes. The church is in
      daily use, so finish your drink on the square first and stay at the back during Mass.
    phrases:
      visit-during-mass:
        target: A igreja está aberta ou está a haver missa?
        english: Is the church open, or is there a Mass on?
        responses:
          - target: Está aberta, entre à vontade.
            meaning: It’s open, go right in.
          - target: A missa está a acabar. Espere um bocadinho.
            meaning: Mass is just ending. Wait a moment.
      when-lady-carried-procession:
        target: Quando sai a Senhora em procissão?
        english: When is Our Lady carried in procession?
        responses:
          - target: Em meados de agosto.
            meaning: In mid-August.
          - target: A data está no aviso da porta.
            meaning: The date is on the door notice.
      what-legend-olive-tree:
        isSmallTalk: true
        target: Qual é a lenda da oliveira?
        english: What’s the legend of the olive tree?
        responses:
          - target: Estava seca e voltou a dar folha.
            meaning: It was dead and came into leaf again.
          - target: Reverdeceu quando puseram a cruz.
            meaning: It turned green when the cross was set up.
      what-gothic-canopy-outside:
        isSmallTalk: true
        target: O que é aquele alpendre gótico lá fora?
        english: What’s that Gothic canopy outside?
        responses:
          - target: O Padrão do Salado.
            meaning: The Salado monument.
          - target: Lembra uma batalha.
            meaning: It commemorates a battle.
      did-king-walk-here:
        isSmallTalk: true
        target: O rei veio cá a pé agradecer a vitória?
        english: Did the king walk here to give thanks for victory?
        responses:
          - target: Veio, tinha feito a promessa.
            meaning: He did; he had made a vow.
          - target: Sim, e mandou refazer a igreja.
            meaning: Yes, and had the church rebuilt.
  teleferico:
    name: Teleférico de Guimarães
    englishName: Guimarães Cable Car
    kind: Cable Car
    scenario: boat_cable_car
    position: [41.44, -8.2852]
    matchRadiusM: 120
    note: >-
      The cable car climbs from the edge of the centre to the wooded Penha hill. Check the time of the last descent, because the walk back
      is long.
    phrases:
      when-last-ride-down:
        answerInput: time
        target: A que horas é a última descida da Penha?
        english: When’s the last ride down from Penha?
        responses:
          - target: Às seis, esteja lá antes.
            meaning: At six; be there early.
          - target: Hoje mais cedo, por causa do vento.
            meaning: Earlier today, because of the wind.
      bike-go-up-cable:
        target: A bicicleta pode subir na cabine?
        english: Can my bike go up on the cable car?
        responses:
          - target: Vai num suporte próprio.
            meaning: It goes on a special rack.
          - target: Pode, espere que eu ajudo.
            meaning: Yes, wait and I’ll help.
      afraid-heights-go-very:
        target: Tenho vertigens, passa muito alto?
        english: I’m afraid of heights; does it go very high?
        responses:
          - target: Um pouco, mas são dez minutos.
            meaning: A bit, but it’s ten minutes.
          - target: Sente-se de frente para o monte.
            meaning: Sit facing the hill.
      much-colder-top-penha:
        target: Está muito mais frio no alto da Penha?
        english: Is it much colder at the top of Penha?
        responses:
          - target: Uns graus, leve casaco.
            meaning: A few degrees; take a coat.
          - target: Hoje até sabe bem.
            meaning: Today it’s a relief.
  penha:
    name: Santuário da Penha
    englishName: Penha Sanctuary
    kind: Sanctuary
    scenario: place_of_worship
    position: [41.4318, -8.2697]
    matchRadiusM: 300
    note: >-
      An Art Deco granite church crowns the hill above Guimarães. Ask for “o miradouro” to find the view, and wear shoes that grip, as the
      paths between the boulders are mossy. The grottoes are shrines, so picnic at the tables instead.
    phrases:
      where-path-between-boulders:
        target: Por onde se passa entre os penedos?
        english: Where’s the path between the boulders?
        responses:
          - target: Atrás do santuário.
            meaning: Behind the sanctuary.
          - target: Por ali, mas é apertado.
            meaning: That way, but it’s tight.
      where-grotto-saint-elias:
        target: Onde é a gruta de Santo Elias?
        english: Where’s the grotto of Saint Elias?
        responses:
          - target: Desça aqueles degraus de pedra.
            meaning: Go down those stone steps.
          - target: O padroeiro do sono? Siga a placa.
            meaning: The patron of sleep? Follow the sign.
      how-get-up-pope:
        target: Como subo à estátua do Papa?
        english: How do I get up to the Pope’s statue?
        responses:
          - target: Pela estrada, é o ponto mais alto.
            meaning: By the road; it’s the highest point.
          - target: São dez minutos a subir.
            meaning: It’s ten minutes uphill.
      picnic-tables-woods:
        target: Há mesas de piquenique na mata?
        english: Are there picnic tables in the woods?
        responses:
          - target: Muitas, de pedra.
            meaning: Plenty, made of stone.
          - target: Há, mas nada de lume.
            meaning: Yes, but no fires.
  santa-marinha:
    name: Pousada Mosteiro de Guimarães
    scenario: hotel
    position: [41.4429, -8.2768]
    matchRadiusM: 150
    note: >-
      The monastery of Santa Marinha da Costa, on the slope of Penha, is now a hotel. Tell a taxi driver “a Pousada da Costa”. If you are
      not staying, ask at reception to see the cloister and the tiled veranda, and walk softly past the bedrooms.
    phrases:
      easy-walk-down-old:
        target: É fácil descer a pé até ao centro histórico?
        english: Is it an easy walk down to the old town?
        responses:
          - target: A descer, vinte minutos.
            meaning: Twenty minutes going down.
          - target: Sim, mas volte de táxi.
            meaning: Yes, but come back by taxi.
      where-veranda-fountain:
        target: Onde fica a varanda com a fonte?
        english: Where’s the veranda with the fountain?
        responses:
          - target: No fim do corredor grande.
            meaning: At the end of the long corridor.
          - target: A de São Jerónimo? Eu mostro.
            meaning: Saint Jerome’s? I’ll show you.
      monastery-church-open-guests:
        target: A igreja do mosteiro está aberta aos hóspedes?
        english: Is the monastery church open to guests?
        responses:
          - target: Abre à hora da missa.
            meaning: It opens at Mass times.
          - target: É da paróquia, vou perguntar.
            meaning: It belongs to the parish; I’ll ask.
      was-room-monk-cell:
        isSmallTalk: true
        target: O meu quarto era uma cela de monge?
        english: Was my room a monk’s cell?
        responses:
          - target: Era, agora com mais conforto.
            meaning: It was, with more comfort now.
          - target: Não, o seu é na ala moderna.
            meaning: No, yours is in the modern wing.
  casa-costinhas:
    name: Casa Costinhas
    scenario: pastelaria
    position: [41.4441, -8.2929]
    matchRadiusM: 40
    note: >-
      This family shop on Rua de Santa Maria keeps the recipes of the nuns of Santa Clara. Ask for a “torta de Guimarães”, a flaky
      half-moon, and a slice of “toucinho do céu”. Both are made with egg, almond and squash, and one of each is plenty for two.
    phrases:
      guimaraes-torta:
        target: Uma torta de Guimarães, por favor.
        english: A Guimarães torta, please.
        responses:
          - target: É esta, em forma de concha.
            meaning: It’s this shell-shaped one.
          - target: Dê-me cinco minutos, estão na calda.
            meaning: Give me five minutes; they’re in the syrup.
      bacon-from-heaven-really:
        target: O toucinho do céu leva mesmo toucinho?
        english: Does “bacon from heaven” really contain bacon?
        responses:
          - target: É um doce de ovo, amêndoa e chila.
            meaning: It’s a sweet of egg, almond and squash.
          - target: Se não come porco, vou ver se leva banha.
            meaning: If you don’t eat pork, I’ll check whether it has lard.
      did-recipe-come-from:
        isSmallTalk: true
        target: A receita veio das freiras?
        english: Did the recipe come from the nuns?
        responses:
          - target: Veio, do convento desta rua.
            meaning: Yes, from the convent in this street.
          - target: Sim, e ficou na família.
            meaning: Yes, and it stayed in the family.
      how-get-these-layers:
        isSmallTalk: true
        target: Como conseguem uma massa tão fina?
        english: How do you get the pastry so thin?
        responses:
          - target: À mão, com muita paciência.
            meaning: By hand, very patiently.
          - target: São anos de prática.
            meaning: It’s years of practice.
  martins-sarmento:
    name: Museu Martins Sarmento
    englishName: Martins Sarmento Museum
    scenario: museum
    position: [41.4428, -8.2967]
    matchRadiusM: 50
    note: >-
      This old-fashioned archaeology museum spreads into a Gothic cloister. Speak to the desk first, as someone may need to take you round.
      Ask here about visiting Briteiros, the hill fort where many of the finds were dug up.
    phrases:
      accompanied-visit:
        target: A visita ao museu é livre ou acompanhada?
        english: Do I go round the museum alone or with someone?
        responses:
          - target: Eu vou consigo. É só um momento.
            meaning: I’ll go with you. Just a moment.
          - target: Pode ir à vontade. Comece pelo claustro.
            meaning: Go round as you like. Start with the cloister.
      where-granite-warriors:
        target: Onde estão os guerreiros de granito?
        english: Where are the granite warriors?
        responses:
          - target: No claustro.
            meaning: In the cloister.
          - target: Em baixo, eu abro a porta.
            meaning: Downstairs; I’ll open the door.
      which-bronze-votive-cart:
        target: Qual é o carro votivo de bronze?
        english: Which is the bronze votive cart?
        responses:
          - target: O pequeno, com bois.
            meaning: The small one with oxen.
          - target: Está nesta vitrina.
            meaning: It’s in this case.
      these-pieces-come-from:
        isSmallTalk: true
        target: Estas peças vêm da Citânia de Briteiros?
        english: Do these pieces come from the Briteiros hill fort?
        responses:
          - target: A maior parte, sim.
            meaning: Most of them do.
          - target: Essas são de Sabroso.
            meaning: Those are from Sabroso.
      was-sarmento-photographer-too:
        isSmallTalk: true
        target: Sarmento também era fotógrafo?
        english: Was Sarmento a photographer too?
        responses:
          - target: Era, fotografava as escavações.
            meaning: Yes, he photographed his digs.
          - target: Sim, dos primeiros no país.
            meaning: Yes, one of the country’s first.
  citania-de-briteiros:
    name: Citânia de Briteiros
    englishName: Briteiros Hill Fort
    kind: Ruins
    scenario: museum
    position: [41.5275, -8.316]
    matchRadiusM: 400
    note: >-
      Streets and round houses of an Iron Age town cover this hilltop north of Guimarães. The paving is rough, so wear proper shoes.
    phrases:
      ticket-include-museum-village:
        target: O bilhete inclui o museu da aldeia?
        english: Does the ticket include the museum in the village?
        responses:
          - target: Inclui, lá está a Pedra Formosa.
            meaning: It does; the Pedra Formosa is there.
          - target: Sim, mas precisa de carro.
            meaning: Yes, but you need a car.
      where-bathhouse-carved-stone:
        target: Onde fica o balneário com a pedra decorada?
        english: Where’s the bathhouse with the carved stone?
        responses:
          - target: Em baixo, junto à estrada.
            meaning: At the bottom, by the road.
          - target: Desça a rua principal até ao fim.
            meaning: Go right down the main street.
      two-round-houses-reconstructions:
        isSmallTalk: true
        target: As duas casas redondas são reconstruções?
        english: Are the two round houses reconstructions?
        responses:
          - target: São, do tempo de Sarmento.
            meaning: Yes, from Sarmento’s time.
          - target: São, e ficaram altas demais.
            meaning: Yes, and they came out too tall.
      what-were-these-channels:
        isSmallTalk: true
        target: Para que serviam estes canais na calçada?
        english: What were these channels in the paving for?
        responses:
          - target: Levavam água aos banhos.
            meaning: They took water to the baths.
          - target: Era a canalização da época.
            meaning: It was the plumbing of its day.
  estacao:
    name: Estação de Guimarães
    englishName: Guimarães Station
    scenario: train_station
    position: [41.4352, -8.2945]
    matchRadiusM: 120
    note: >-
      The branch line from Porto ends just south of the centre. Trains are not frequent, so check your return before walking into town.
    phrases:
      still-porto-train-after:
        target: Ainda há comboio para o Porto depois de jantar?
        english: Is there still a Porto train after dinner?
        responses:
          - target: Há um, não o perca.
            meaning: There’s one; don’t miss it.
          - target: Hoje o último é cedo.
            meaning: The last one is early today.
      go-down-avenue-reach:
        target: Desço esta avenida para chegar ao Toural?
        english: Do I go down this avenue to reach the Toural?
        responses:
          - target: Sim, são dez minutos.
            meaning: Yes, it’s ten minutes.
          - target: Primeiro à esquerda, depois desce.
            meaning: Left first, then downhill.
      one-call-vizela-spa:
        target: Este comboio passa em Vizela? Vou às termas.
        english: Does this train call at Vizela? I’m going to the spa.
        responses:
          - target: Passa, daqui a dez minutos.
            meaning: Yes, in ten minutes.
          - target: Sim, depois anda um pouco.
            meaning: Yes, then it’s a short walk.
      where-wall-says-portugal:
        target: Onde está a muralha que diz Aqui nasceu Portugal?
        english: Where’s the wall that says “Portugal was born here”?
        responses:
          - target: Ao fundo da avenida, mesmo em frente.
            meaning: Facing you at the foot of the avenue.
          - target: À entrada do centro.
            meaning: At the edge of the centre.
  jose-de-guimaraes:
    name: Centro Internacional das Artes José de Guimarães
    englishName: José de Guimarães International Arts Centre
    scenario: museum
    position: [41.4428, -8.2976]
    matchRadiusM: 90
    note: >-
      Brass-clad galleries stand on the site of the old market. Locals know the place as the “Plataforma das Artes”. Take the room guide
      from the desk, since the artist’s work is mixed in with his African, Chinese and pre-Columbian collections.
    phrases:
      where-room-african-masks:
        target: Onde é a sala das máscaras africanas?
        english: Where’s the room of African masks?
        responses:
          - target: No piso de cima, ao fundo.
            meaning: Upstairs, at the back.
          - target: Siga a numeração, vai lá ter.
            meaning: Follow the numbers and you’ll get there.
      which-works-african-alphabet:
        target: Quais são as peças do alfabeto africano?
        english: Which works are the African Alphabet?
        responses:
          - target: As pequenas, muito coloridas.
            meaning: The small, very colourful ones.
          - target: Agora não estão expostas.
            meaning: They’re not on show at present.
      did-artist-take-his:
        isSmallTalk: true
        target: O artista foi buscar o nome à cidade?
        english: Did the artist take his name from the town?
        responses:
          - target: Sim, nasceu cá.
            meaning: Yes, he was born here.
          - target: É nome artístico.
            meaning: It’s his working name.
      was-town-market:
        isSmallTalk: true
        target: Isto era o mercado municipal?
        english: Was this the town market?
        responses:
          - target: Era, ficou a fachada.
            meaning: It was; the frontage remains.
          - target: Sim, o novo é mais abaixo.
            meaning: Yes, the new one is further down.
