name: Aveiro
countryCode: PT
position: [40.6412, -8.6536]
radiusKm: 12
venues:
  estacao:
    name: Estação de Aveiro
    englishName: Aveiro Station
    scenario: train_station
    position: [40.6434, -8.6407]
    matchRadiusM: 150
    note: >-
      Aveiro’s modern station stands beside the old one, which is covered in blue tile pictures. For the canals, ask for “a Avenida” and
      follow it straight down. For Porto, say “urbano” if you want the cheaper stopping train, and validate before boarding.
    phrases:
      where-catch-costa-nova:
        target: Onde apanho o autocarro para a Costa Nova?
        english: Where do I catch the Costa Nova bus?
        responses:
          - target: No terminal, do outro lado.
            meaning: At the terminal on the other side.
          - target: Também para junto ao canal.
            meaning: It also stops by the canal.
      which-exit-old-station:
        target: Por onde saio para ver a estação antiga?
        english: Which exit for the old station?
        responses:
          - target: Pelo lado da cidade, fica à direita.
            meaning: The town side; it’s on the right.
          - target: Suba a escada, vê logo os azulejos.
            meaning: Go up the stairs and you’ll see the tiles.
      canals-end-avenue:
        target: Os canais ficam ao fundo desta avenida?
        english: Are the canals at the end of this avenue?
        responses:
          - target: Ficam, a quinze minutos.
            meaning: Yes, fifteen minutes away.
          - target: Sim, não há que enganar.
            meaning: Yes, you can’t go wrong.
      little-vouga-train-agueda:
        target: O Vouguinha para Águeda sai daqui?
        english: Does the little Vouga train to Águeda leave from here?
        responses:
          - target: Sai, da linha de via estreita.
            meaning: Yes, from the narrow-gauge platform.
          - target: Sai, mas o próximo é só à tarde.
            meaning: Yes, but the next isn’t until the afternoon.
  museu-de-aveiro:
    name: Museu de Aveiro
    englishName: Aveiro Museum
    scenario: museum
    position: [40.6392, -8.651]
    matchRadiusM: 70
    note: >-
      Princess Joana gave up the court to live in this Dominican convent. Ask for the “Museu de Santa Joana”, the name locals use. Her
      marble tomb is still a place of devotion, so lower your voice there and in the gilded church.
    phrases:
      tomb-and-church:
        target: O bilhete inclui o túmulo e a igreja?
        english: Does the ticket include the tomb and the church?
        responses:
          - target: Inclui. Comece por aí e depois suba.
            meaning: It does. Start there, then go upstairs.
          - target: Sim, mas espere que o grupo saia.
            meaning: Yes, but wait for the group to come out.
      where-saint-joana-tomb:
        target: Onde está o túmulo de Santa Joana?
        english: Where is Saint Joana’s tomb?
        responses:
          - target: No coro baixo.
            meaning: In the lower choir.
          - target: Logo na primeira sala.
            meaning: In the very first room.
      why-did-princess-enter:
        isSmallTalk: true
        target: Porque é que a princesa veio para o convento?
        english: Why did the princess enter the convent?
        responses:
          - target: Por vocação, contra a vontade do pai.
            meaning: It was her calling, against her father’s wishes.
          - target: Quis ser freira em vez de casar.
            meaning: She wanted to be a nun instead of marrying.
      was-her-portrait-painted:
        isSmallTalk: true
        target: O retrato dela foi pintado em vida?
        english: Was her portrait painted in her lifetime?
        responses:
          - target: Pensa-se que sim.
            meaning: It’s thought so.
          - target: É do século quinze, está lá em cima.
            meaning: It’s fifteenth-century; it’s upstairs.
      were-ovos-moles-invented:
        isSmallTalk: true
        target: Os ovos moles nasceram neste convento?
        english: Were ovos moles invented in this convent?
        responses:
          - target: Diz-se que sim, era receita das freiras.
            meaning: So it’s said; it was the nuns’ recipe.
          - target: Sim, para aproveitar as gemas.
            meaning: Yes, to use up the yolks.
  arte-nova:
    name: Museu Arte Nova
    englishName: Art Nouveau Museum
    scenario: museum
    position: [40.6418, -8.6555]
    matchRadiusM: 40
    note: >-
      The Casa Major Pessoa has the most ornate of Aveiro’s Art Nouveau fronts. Ask at the desk for the “roteiro”, the walking route round
      the others. Go through to the courtyard before you leave, as the back is decorated too.
    phrases:
      trail-art-nouveau-facades:
        target: Tem o roteiro das fachadas Arte Nova?
        english: Do you have the trail of Art Nouveau facades?
        responses:
          - target: Tenho, faz-se numa hora.
            meaning: Yes, it takes an hour.
          - target: Siga as marcas no passeio.
            meaning: Follow the markers on the pavement.
      who-had-house-built:
        isSmallTalk: true
        target: Quem mandou fazer esta casa?
        english: Who had this house built?
        responses:
          - target: Mário Pessoa, para a família.
            meaning: Mário Pessoa, for his family.
          - target: Um homem de negócios da terra.
            meaning: A local businessman.
      back-facade-decorated-too:
        isSmallTalk: true
        target: A fachada de trás também é decorada?
        english: Is the back facade decorated too?
        responses:
          - target: É, saia pelo pátio.
            meaning: Yes, go out through the courtyard.
          - target: Há quem a ache mais bonita.
            meaning: Some find it prettier.
      were-floral-tiles-made:
        isSmallTalk: true
        target: Os azulejos de flores foram feitos em Aveiro?
        english: Were the floral tiles made in Aveiro?
        responses:
          - target: Foram, na Fonte Nova.
            meaning: Yes, at the Fonte Nova works.
          - target: Sim, e pintados à mão.
            meaning: Yes, and painted by hand.
  peixinho:
    name: Confeitaria Peixinho
    scenario: pastelaria
    position: [40.6404, -8.6533]
    matchRadiusM: 50
    note: >-
      Peixinho has made ovos moles since 1856. Ask for these egg-yolk sweets by number, or for a “barrica”, a little painted barrel, as a
      gift. The shell-shaped wafer is eaten along with the sweet yolk inside.
    phrases:
      dozen-ovos-moles-mixed:
        target: Uma dúzia de ovos moles, em formas variadas.
        english: A dozen ovos moles, in mixed shapes.
        responses:
          - target: Conchas, búzios e peixes?
            meaning: Shells, whelks and fish?
          - target: Quer alguns com chocolate?
            meaning: Would you like some with chocolate?
      eat-white-part:
        target: A parte branca come-se?
        english: Do you eat the white part?
        responses:
          - target: Come-se, é hóstia.
            meaning: Yes, it’s wafer.
          - target: Sim, não é papel!
            meaning: Yes, it isn’t paper!
      painted-barrel-come-full:
        target: A barrica pintada vem cheia?
        english: Does the painted barrel come full?
        responses:
          - target: Vem, come-se à colher.
            meaning: Yes, you eat it with a spoon.
          - target: Vem, tenho três tamanhos.
            meaning: Yes, I have three sizes.
      ovos-moles-go-fridge:
        target: Os ovos moles vão para o frigorífico?
        english: Do ovos moles go in the fridge?
        responses:
          - target: Não, a hóstia amolece.
            meaning: No, the wafer goes soft.
          - target: Guarde em sítio fresco e seco.
            meaning: Keep them somewhere cool and dry.
  mercado-do-peixe:
    name: Mercado do Peixe
    englishName: Aveiro Fish Market
    kind: Market
    scenario: market
    position: [40.6425, -8.6555]
    matchRadiusM: 45
    note: >-
      This iron market hall stands by a canal in the old fishermen’s quarter. Ask for the “Praça do Peixe”, and come in the morning if you
      want fish rather than the night-time bars. Say “Pode amanhar?” to have yours cleaned.
    phrases:
      lagoon-eels:
        target: Tem enguias da ria?
        english: Do you have lagoon eels?
        responses:
          - target: Tenho, ainda vivas.
            meaning: Yes, still alive.
          - target: Hoje não apareceram.
            meaning: None came in today.
      they-frying-stew:
        target: São para fritar ou para caldeirada?
        english: Are they for frying or for stew?
        responses:
          - target: As finas são para fritar.
            meaning: The thin ones are for frying.
          - target: Estas grossas, para caldeirada.
            meaning: These thick ones are for stew.
      cockles-very-sandy:
        target: O berbigão tem muita areia?
        english: Are the cockles very sandy?
        responses:
          - target: Deixe-o em água com sal.
            meaning: Leave them in salted water.
          - target: Este já vem limpo.
            meaning: These are already cleaned.
      where-eat-fish-here:
        target: Onde se come peixe aqui na Beira-Mar?
        english: Where can I eat fish here in the Beira-Mar quarter?
        responses:
          - target: Em qualquer casa desta praça.
            meaning: Anywhere on this square.
          - target: Vá àquela, compram-me a mim.
            meaning: Try that one; they buy from me.
  troncalhada:
    name: Ecomuseu Marinha da Troncalhada
    englishName: Troncalhada Salt Pans
    kind: Salt Pans
    scenario: outdoor_sight
    position: [40.6448, -8.6628]
    matchRadiusM: 220
    note: >-
      Salt is still raked by hand in these open-air pans at the edge of town. The work happens in summer; keep to the paths between the
      basins.
    phrases:
      salt-worker-work-today:
        target: O marnoto está a trabalhar hoje?
        english: Is the salt worker at work today?
        responses:
          - target: Está, ali com o rodo.
            meaning: Yes, over there with the rake.
          - target: Não, a safra é no verão.
            meaning: No, the harvest is in summer.
      how-fleur-de-sel:
        isSmallTalk: true
        target: Como se apanha a flor de sal?
        english: How is fleur de sel gathered?
        responses:
          - target: À tona da água, com cuidado.
            meaning: From the surface, carefully.
          - target: Só em tardes quentes e sem vento.
            meaning: Only on hot, still afternoons.
      green-plant-samphire:
        isSmallTalk: true
        target: Esta planta verde é salicórnia?
        english: Is this green plant samphire?
        responses:
          - target: É, usa-se em vez de sal.
            meaning: Yes, it’s used instead of salt.
          - target: É, mas não a apanhe.
            meaning: Yes, but don’t pick it.
      what-those-red-legged:
        isSmallTalk: true
        target: Que aves são aquelas de patas vermelhas?
        english: What are those red-legged birds?
        responses:
          - target: São pernilongos.
            meaning: They’re black-winged stilts.
          - target: Pernilongos, fazem ninho aqui.
            meaning: Stilts; they nest here.
  costa-nova:
    name: Praia da Costa Nova
    englishName: Costa Nova Beach
    scenario: beach
    position: [40.613, -8.753]
    matchRadiusM: 500
    note: >-
      Striped wooden houses face the lagoon here, with the ocean beach behind the dunes. The houses are people’s homes, so photograph them
      from the pavement.
    phrases:
      striped-houses-lagoon-side:
        target: As casas às riscas ficam do lado da ria?
        english: Are the striped houses on the lagoon side?
        responses:
          - target: Ficam, atravesse a povoação.
            meaning: Yes, cross the village.
          - target: Sim, a cinco minutos da areia.
            meaning: Yes, five minutes from the sand.
      soft-waffle-sweet-egg:
        target: Uma tripa com ovos moles, por favor.
        english: A soft waffle with sweet egg filling, please.
        responses:
          - target: Com canela por cima?
            meaning: With cinnamon on top?
          - target: Mal ou bem passada?
            meaning: Soft or well done?
      dune-boardwalk-go-barra:
        target: O passadiço das dunas vai até à Barra?
        english: Does the dune boardwalk go to Barra?
        responses:
          - target: Vai, siga o farol.
            meaning: Yes, head for the lighthouse.
          - target: Sim, mas há partes com areia.
            meaning: Yes, but parts are sanded over.
      why-they-called-haylofts:
        isSmallTalk: true
        target: Porque lhes chamam palheiros?
        english: Why are they called haylofts?
        responses:
          - target: Eram armazéns dos pescadores.
            meaning: They were fishermen’s stores.
          - target: Os primeiros tinham telhado de palha.
            meaning: The first had thatched roofs.
  farol-da-barra:
    name: Farol da Barra
    englishName: Barra Lighthouse
    kind: Lighthouse
    scenario: attraction
    position: [40.6428, -8.7478]
    matchRadiusM: 100
    note: >-
      Portugal’s tallest lighthouse stands where the lagoon meets the sea. The Navy opens it only at limited times, so ask “Hoje há
      visitas?” before queueing. Wait for the keeper to take you up, and stay off the breakwater in a swell.
    phrases:
      which-day-lighthouse-open:
        target: Em que dia abre o farol às visitas?
        english: Which day is the lighthouse open to visitors?
        responses:
          - target: Costuma ser à quarta à tarde.
            meaning: Usually Wednesday afternoons.
          - target: Esta semana não abre.
            meaning: It isn’t opening this week.
      lift-only-keepers:
        target: O elevador é só para os faroleiros?
        english: Is the lift only for the keepers?
        responses:
          - target: É, as visitas sobem a pé.
            meaning: Yes, visitors walk up.
          - target: Sim, são quase trezentos degraus.
            meaning: Yes, it’s nearly three hundred steps.
      safe-go-end-breakwater:
        target: É seguro ir até à ponta do molhe?
        english: Is it safe to go to the end of the breakwater?
        responses:
          - target: Hoje é, o mar está chão.
            meaning: It is today; the sea is flat.
          - target: Não, as ondas passam por cima.
            meaning: No, the waves are coming over.
      really-portugal-tallest:
        isSmallTalk: true
        target: É mesmo o mais alto de Portugal?
        english: Is it really Portugal’s tallest?
        responses:
          - target: É, tem sessenta e dois metros.
            meaning: Yes, it’s sixty-two metres.
          - target: É, as pernas vão confirmar!
            meaning: Yes, your legs will confirm it!
  museu-maritimo:
    name: Museu Marítimo de Ílhavo
    englishName: Ílhavo Maritime Museum
    scenario: museum
    position: [40.6045, -8.666]
    matchRadiusM: 100
    note: >-
      Ílhavo sent generations of men to fish for cod off Newfoundland. Ask for “o aquário dos bacalhaus” to see live cod, and whether your
      ticket can include the trawler Santo André, which is moored a drive away.
    phrases:
      where-live-cod:
        target: Onde estão os bacalhaus vivos?
        english: Where are the live cod?
        responses:
          - target: No aquário, no fim do percurso.
            meaning: In the aquarium, at the end of the route.
          - target: Desça a rampa em espiral.
            meaning: Go down the spiral ramp.
      go-schooner-deck:
        target: Pode-se subir ao convés do veleiro?
        english: Can we go on the schooner’s deck?
        responses:
          - target: Pode, foi feito para isso.
            meaning: Yes, it was built for that.
          - target: Sim, pela escada lateral.
            meaning: Yes, by the side steps.
      ship-santo-andre-here:
        target: O navio Santo André fica aqui?
        english: Is the ship Santo André here?
        responses:
          - target: Não, está no Jardim Oudinot.
            meaning: No, it’s at Jardim Oudinot.
          - target: Fica na Gafanha, precisa de carro.
            meaning: It’s in Gafanha; you need a car.
      was-just-one-man:
        isSmallTalk: true
        target: Ia só um homem em cada dóri?
        english: Was there just one man in each dory?
        responses:
          - target: Só um, o dia inteiro.
            meaning: Just one, all day long.
          - target: Sim, e muitos se perderam no nevoeiro.
            meaning: Yes, and many were lost in the fog.
  vista-alegre:
    name: Museu Vista Alegre
    englishName: Vista Alegre Museum
    scenario: museum
    position: [40.589, -8.6835]
    matchRadiusM: 170
    note: >-
      Portugal’s best-known porcelain has been made in this factory village since 1824. Ask at the museum desk whether the painters are at
      work and when the chapel can be seen. In the shops, “segunda escolha” means seconds, so check each piece.
    phrases:
      watch-painters-work:
        target: Podemos ver os pintores a trabalhar?
        english: Can we watch the painters at work?
        responses:
          - target: Nos dias úteis, sim.
            meaning: On weekdays, yes.
          - target: Hoje a oficina está parada.
            meaning: The workshop is closed today.
      walk-into-old-kiln:
        target: Entra-se no forno antigo?
        english: Can you walk into the old kiln?
        responses:
          - target: Sim, fica logo na receção.
            meaning: Yes, it’s right by reception.
          - target: Entre, já arrefeceu!
            meaning: Go in; it’s cooled down by now!
      where-seconds-sold:
        target: Onde vendem as peças de segunda escolha?
        english: Where are the seconds sold?
        responses:
          - target: Na loja de fábrica, no largo.
            meaning: In the factory shop on the square.
          - target: Ali ao lado, veja bem cada peça.
            meaning: Next door; check each piece.
      date-plate-from-its:
        isSmallTalk: true
        target: Consegue datar um prato pela marca?
        english: Can you date a plate from its mark?
        responses:
          - target: Compare com este painel.
            meaning: Compare it with this panel.
          - target: Tem uma fotografia do fundo?
            meaning: Do you have a photo of the base?
  se-de-aveiro:
    name: Sé de Aveiro
    englishName: Aveiro Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [40.6396, -8.6503]
    matchRadiusM: 40
    note: >-
      The cathedral was once the church of a Dominican friary. Older residents still call it “São Domingos”. It is a working parish, so stay
      by the door during Mass, and look at the Gothic cross before you move on.
    phrases:
      visit-before-mass:
        target: Ainda dá para ver a Sé antes da missa?
        english: Is there still time to see the cathedral before Mass?
        responses:
          - target: Dá, só começa daqui a meia hora.
            meaning: There is, it doesn’t start for half an hour.
          - target: Já vai começar. Fique aqui atrás.
            meaning: It’s about to start. Stay here at the back.
      when-new-organ-played:
        target: Quando tocam o órgão novo?
        english: When is the new organ played?
        responses:
          - target: Na missa de domingo.
            meaning: At Sunday Mass.
          - target: O organista ensaia às vezes à tarde.
            meaning: The organist sometimes practises in the afternoon.
      cross-forecourt-original:
        isSmallTalk: true
        target: O cruzeiro do adro é o original?
        english: Is the cross in the forecourt the original?
        responses:
          - target: É uma cópia.
            meaning: It’s a copy.
          - target: O original está cá dentro.
            meaning: The original is in here.
      was-church-sao-domingos:
        isSmallTalk: true
        target: Isto era a igreja de São Domingos?
        english: Was this the church of São Domingos?
        responses:
          - target: Era, ainda lhe chamam assim.
            meaning: Yes, people still call it that.
          - target: Sim, só é Sé desde o século vinte.
            meaning: Yes, it’s only been a cathedral since the twentieth century.
      saint-joana-procession-start:
        isSmallTalk: true
        target: A procissão de Santa Joana sai daqui?
        english: Does Saint Joana’s procession start here?
        responses:
          - target: Sim, a doze de maio.
            meaning: Yes, on the twelfth of May.
          - target: Sai, e passa junto ao museu.
            meaning: It does, and it goes past the museum.
  canal-central:
    name: Canal Central
    englishName: Central Canal
    kind: Boat Trips
    scenario: boat_cable_car
    position: [40.6413, -8.6548]
    matchRadiusM: 60
    note: >-
      Painted moliceiro boats leave from the quays of the central canal. The companies follow much the same route, so ask which boat goes
      next.
    phrases:
      which-moliceiro-leaves-next:
        target: Qual é o próximo moliceiro a sair?
        english: Which moliceiro leaves next?
        responses:
          - target: Este, faltam duas pessoas.
            meaning: This one; we need two more people.
          - target: O nosso, daqui a um quarto de hora.
            meaning: Ours, in a quarter of an hour.
      trip-cover-all-four:
        target: O passeio faz os quatro canais?
        english: Does the trip cover all four canals?
        responses:
          - target: Faz, em quarenta e cinco minutos.
            meaning: Yes, in forty-five minutes.
          - target: Sim, mas não sai para a ria.
            meaning: Yes, but it doesn’t go out on the lagoon.
      what-painting-prow-say:
        isSmallTalk: true
        target: O que diz a pintura da proa?
        english: What does the painting on the prow say?
        responses:
          - target: É uma piada marota.
            meaning: It’s a saucy joke.
          - target: Explico quando as crianças não ouvirem!
            meaning: I’ll explain when the children aren’t listening!
      what-was-lagoon-weed:
        isSmallTalk: true
        target: Para que servia o moliço?
        english: What was the lagoon weed used for?
        responses:
          - target: Para adubar os campos.
            meaning: To fertilise the fields.
          - target: Era o adubo desta terra de areia.
            meaning: It was the fertiliser for this sandy soil.
