name: Ponta Delgada
countryCode: PT
position: [37.74, -25.668]
radiusKm: 38
venues:
  aeroporto:
    name: Aeroporto João Paulo II
    englishName: Ponta Delgada Airport
    scenario: airport
    position: [37.7433, -25.6965]
    matchRadiusM: 1100
    note: >-
      São Miguel’s airport is just west of town, and is the hub for the other Azores. Ask at check-in about your cabin bag, as the small
      inter-island planes have tight limits. If weather stops a flight, go to the airline’s desk, which islanders call “a SATA”.
    phrases:
      will-pico-flight-go:
        target: O voo para o Pico sai com este tempo?
        english: Will the Pico flight go in this weather?
        responses:
          - target: Está previsto sair.
            meaning: It’s expected to.
          - target: Estamos à espera que o tempo melhore por lá.
            meaning: We’re waiting for the weather to improve there.
      will-cabin-bag-fit:
        target: A mala de mão cabe no avião entre ilhas?
        english: Will my cabin bag fit on the inter-island plane?
        responses:
          - target: Entregue-a junto à escada.
            meaning: Hand it over at the steps.
          - target: Essa tem de ser despachada.
            meaning: That one has to be checked in.
      take-pineapple-cheese-luggage:
        target: Posso levar um ananás e queijo na bagagem?
        english: Can I take a pineapple and cheese in my luggage?
        responses:
          - target: Para o continente, pode.
            meaning: To the mainland, yes.
          - target: Para fora da Europa, veja as regras.
            meaning: Outside Europe, check the rules.
      flores-flight-stop-horta:
        target: Este voo para as Flores faz escala na Horta?
        english: Does this Flores flight stop at Horta?
        responses:
          - target: Faz, uma escala curta.
            meaning: Yes, a short stop.
          - target: Hoje é direto.
            meaning: It’s direct today.
  mercado-da-graca:
    name: Mercado da Graça
    englishName: Graça Market
    kind: Market
    scenario: market
    position: [37.7417, -25.6645]
    matchRadiusM: 70
    note: >-
      The town market is the place for São Miguel’s small pineapples, yams and pepper paste. Ask for an “ananás” and say “para hoje” if you
      want it ripe for today. Come on a Friday or Saturday morning, and ask for a sliver before choosing an island cheese.
    phrases:
      pick-pineapple-eat-today:
        target: Escolhe-me um ananás para comer hoje?
        english: Would you pick me a pineapple to eat today?
        responses:
          - target: Este, cheire.
            meaning: This one; smell it.
          - target: Quer que descasque?
            meaning: Shall I peel it?
      local-pepper-paste-very:
        target: A pimenta da terra pica muito?
        english: Is the local pepper paste very hot?
        responses:
          - target: Há da doce e da picante.
            meaning: There’s mild and hot.
          - target: Pouco, ponha no queijo fresco.
            meaning: Not very; put it on fresh cheese.
      yams-from-furnas:
        target: Os inhames são das Furnas?
        english: Are the yams from Furnas?
        responses:
          - target: São, criados em água quente.
            meaning: Yes, grown in warm water.
          - target: São, coza-os bem.
            meaning: Yes, boil them well.
      where-find-sweet-griddle:
        target: Onde encontro bolos lêvedos?
        english: Where can I find the sweet griddle muffins?
        responses:
          - target: Na loja dos queijos.
            meaning: At the cheese shop.
          - target: Chegaram agora, leve um saco.
            meaning: They’ve just come in; take a bag.
  a-tasca:
    name: A Tasca
    scenario: restaurant
    position: [37.7405, -25.6692]
    matchRadiusM: 50
    note: >-
      This busy tavern on Rua do Aljube serves Azorean dishes made for sharing. Put your name down early, and take a walk while you wait.
    phrases:
      if-leave-name-go:
        target: Se deixar o nome, posso dar uma volta?
        english: If I leave my name, can I go for a stroll?
        responses:
          - target: Volte dentro de uma hora.
            meaning: Come back in an hour.
          - target: Pode, mas se chamar e não estiver, perde a vez.
            meaning: Yes, but miss the call and you lose your turn.
      tuna-steak-come-rare:
        target: O bife de atum vem mal passado?
        english: Does the tuna steak come rare?
        responses:
          - target: Vem só selado, com sésamo.
            meaning: Just seared, with sesame.
          - target: Posso pedir mais passado.
            meaning: I can ask for it cooked more.
      grilled-limpets-today:
        target: Hoje há lapas grelhadas?
        english: Are there grilled limpets today?
        responses:
          - target: Há, com manteiga e alho.
            meaning: Yes, with butter and garlic.
          - target: Hoje não chegaram.
            meaning: None came in today.
      black-pudding-pineapple-share:
        target: Uma morcela com ananás para dividir.
        english: A black pudding with pineapple to share.
        responses:
          - target: Boa escolha, é muito nossa.
            meaning: Good choice; it’s very local.
          - target: E pão de milho?
            meaning: And corn bread?
  alcides:
    name: Restaurante Alcides
    scenario: restaurant
    position: [37.7403, -25.6698]
    matchRadiusM: 40
    note: >-
      Alcides has been known for its steak since the 1950s. Order “bife à Alcides”, which comes with garlic and red pepper, and say “mal
      passado” for rare or “bem passado” for well done. Book for dinner.
    phrases:
      house-steak-fillet:
        target: Um bife à Alcides, do lombo.
        english: The house steak, fillet, please.
        responses:
          - target: Inteiro ou meio bife?
            meaning: A whole or a half steak?
          - target: Em que ponto?
            meaning: How would you like it cooked?
      beef-from-island-cattle:
        target: A carne é de vacas da ilha?
        english: Is the beef from island cattle?
        responses:
          - target: É, criadas no pasto.
            meaning: Yes, raised on pasture.
          - target: É toda dos Açores.
            meaning: It’s all from the Azores.
      garlic-pepper-come-side:
        target: O alho e a pimenta podem vir à parte?
        english: Can the garlic and pepper come on the side?
        responses:
          - target: Podem, mas o molho leva alho.
            meaning: Yes, but the sauce has garlic.
          - target: Tiro só os de cima.
            meaning: I’ll just leave off the ones on top.
      pico-wine-steak:
        target: Tem algum vinho do Pico para o bife?
        english: Do you have a Pico wine for the steak?
        responses:
          - target: Tenho um tinto leve.
            meaning: I have a light red.
          - target: Do Pico, só branco.
            meaning: Only white from Pico.
  gruta-do-carvao:
    name: Gruta do Carvão
    englishName: Carvão Cave
    kind: Cave
    scenario: attraction
    position: [37.7475, -25.6808]
    matchRadiusM: 120
    note: >-
      This lava tube runs under the western edge of town. Visits are guided, so book and say whether you want the short or the long route.
      Keep your helmet on, expect drips and do not touch the formations.
    phrases:
      crawl-long-tour:
        target: Na visita longa é preciso rastejar?
        english: Do you have to crawl on the long tour?
        responses:
          - target: Em alguns pontos, sim.
            meaning: In places, yes.
          - target: Sim, na curta vai quase sempre de pé.
            meaning: Yes; on the short one you mostly stand.
      will-helmet-adjust-fit:
        target: O capacete serve a uma criança?
        english: Will the helmet fit a child?
        responses:
          - target: Temos uns mais pequenos.
            meaning: We have smaller ones.
          - target: Aperte a roda atrás.
            meaning: Tighten the wheel at the back.
      did-lava-make-tunnel:
        isSmallTalk: true
        target: Foi a lava que fez este túnel?
        english: Did lava make this tunnel?
        responses:
          - target: Foi, arrefeceu por fora e escoou.
            meaning: Yes, it cooled outside and drained away.
          - target: Sim, há milhares de anos.
            meaning: Yes, thousands of years ago.
      why-walls-look-golden:
        isSmallTalk: true
        target: Porque é que as paredes parecem douradas?
        english: Why do the walls look golden?
        responses:
          - target: São bactérias com gotas de água.
            meaning: It’s bacteria with water droplets.
          - target: Não é ouro, e não pode tocar.
            meaning: It isn’t gold, and you mustn’t touch.
  arruda:
    name: Plantação de Ananases Augusto Arruda
    englishName: Arruda Pineapple Plantation
    kind: Plantation
    scenario: attraction
    position: [37.7633, -25.6412]
    matchRadiusM: 150
    note: >-
      Pineapples have been grown under whitewashed glass here in Fajã de Baixo for a century. Each glasshouse shows a different stage, and
      you may wander between them.
    phrases:
      which-glasshouse-has-ripe:
        target: Em que estufa estão os frutos maduros?
        english: Which glasshouse has the ripe fruit?
        responses:
          - target: Na última da fila.
            meaning: The last in the row.
          - target: Colhemos ontem, veja a do lado.
            meaning: We picked yesterday; try the next one.
      may-taste-pineapple-liqueur:
        target: Posso provar o licor de ananás?
        english: May I taste the pineapple liqueur?
        responses:
          - target: Na loja, é receita da família.
            meaning: In the shop; it’s a family recipe.
          - target: Pode, e a compota também.
            meaning: Yes, and the jam too.
      how-long-pineapple-take:
        isSmallTalk: true
        target: Quanto tempo leva um ananás a crescer?
        english: How long does a pineapple take to grow?
        responses:
          - target: Cerca de dois anos.
            meaning: About two years.
          - target: Dois anos, e cada planta dá um.
            meaning: Two years, and each plant gives one.
      what-smoke-glasshouses:
        isSmallTalk: true
        target: Para que serve o fumo nas estufas?
        english: What’s the smoke in the glasshouses for?
        responses:
          - target: Para florirem todos ao mesmo tempo.
            meaning: To make them all flower at once.
          - target: Descobriu-se por acaso.
            meaning: It was discovered by accident.
  carlos-machado:
    name: Museu Carlos Machado
    englishName: Carlos Machado Museum
    scenario: museum
    position: [37.7428, -25.6672]
    matchRadiusM: 70
    note: >-
      The island’s museum began as a teacher’s natural history collection in 1876. It has three sites, so ask for the “bilhete conjunto” and
      have staff mark them on a map. Start at the main one, the convent of Santo André.
    phrases:
      ticket-valid-all-three:
        target: O bilhete vale para os três núcleos?
        english: Is the ticket valid for all three sites?
        responses:
          - target: O combinado vale.
            meaning: The combined one is.
          - target: Vale, mas um fecha à hora de almoço.
            meaning: Yes, but one closes at lunchtime.
      where-painting-emigrants:
        target: Onde está o quadro Os Emigrantes?
        english: Where’s the painting The Emigrants?
        responses:
          - target: O de Domingos Rebelo? Vou confirmar.
            meaning: The Domingos Rebelo? I’ll check.
          - target: Pergunte no núcleo de Santa Bárbara.
            meaning: Ask at the Santa Bárbara site.
      azores-bullfinch-bird-collection:
        target: Têm um priolo na coleção de aves?
        english: Is there an Azores bullfinch in the bird collection?
        responses:
          - target: Temos, é o pequeno de cabeça preta.
            meaning: Yes, the small one with the black cap.
          - target: Sim, mas ao vivo só o vê na zona do Nordeste.
            meaning: Yes, but you’ll only see a live one around Nordeste.
      did-nuns-speak-through:
        isSmallTalk: true
        target: As freiras falavam através desta grade?
        english: Did the nuns speak through this grille?
        responses:
          - target: Sim, era o parlatório.
            meaning: Yes, it was the parlour.
          - target: Sim, nunca saíam do convento.
            meaning: Yes, they never left the convent.
  santo-cristo:
    name: Santuário do Senhor Santo Cristo dos Milagres
    englishName: Sanctuary of the Holy Christ of Miracles
    kind: Sanctuary
    scenario: place_of_worship
    position: [37.7385, -25.6735]
    matchRadiusM: 70
    note: >-
      The Convent of Hope guards the most revered statue in the Azores. Call it “o Senhor Santo Cristo”, and ask when it can be seen. People
      pray at the grille with deep feeling, so wait behind them in silence and do not photograph them.
    phrases:
      when-statue-seen-close:
        target: Quando se pode ver a imagem de perto?
        english: When can the statue be seen close up?
        responses:
          - target: Quando abrirem o coro baixo.
            meaning: When the lower choir is opened.
          - target: Agora, só através da grade.
            meaning: Only through the grille for now.
      which-sunday-festival:
        target: Em que domingo são as festas?
        english: Which Sunday is the festival?
        responses:
          - target: No quinto depois da Páscoa.
            meaning: The fifth after Easter.
          - target: Normalmente em maio.
            meaning: Usually in May.
      where-leave-votive-candle:
        target: Onde posso deixar um círio?
        english: Where can I leave a votive candle?
        responses:
          - target: Entregue na portaria.
            meaning: Hand it in at the lodge.
          - target: Lá fora, no sítio próprio.
            meaning: Outside, in the place provided.
      who-gives-embroidered-capes:
        isSmallTalk: true
        target: Quem oferece as capas bordadas?
        english: Who gives the embroidered capes?
        responses:
          - target: Os devotos, muitos emigrantes.
            meaning: The faithful, many of them emigrants.
          - target: São promessas cumpridas.
            meaning: They’re vows fulfilled.
  forte-de-sao-bras:
    name: Forte de São Brás
    englishName: Fort of São Brás
    kind: Fortress
    scenario: museum
    position: [37.7367, -25.673]
    matchRadiusM: 80
    note: >-
      This sixteenth-century fort guards the harbour and houses the military museum. The army still uses it, so keep to the marked route.
    phrases:
      which-parts-fort-military:
        target: Que partes do forte são zona militar?
        english: Which parts of the fort are military areas?
        responses:
          - target: As que estão vedadas.
            meaning: The ones that are closed off.
          - target: O edifício do meio.
            meaning: The middle building.
      tunnel-lead-other-bastion:
        target: O túnel leva ao outro baluarte?
        english: Does the tunnel lead to the other bastion?
        responses:
          - target: Leva, siga a seta.
            meaning: It does; follow the arrow.
          - target: Não, tem de voltar ao pátio.
            meaning: No, you have to go back to the yard.
      was-built-against-pirates:
        isSmallTalk: true
        target: O forte foi construído por causa dos piratas?
        english: Was the fort built because of pirates?
        responses:
          - target: Sim, piratas e corsários.
            meaning: Yes, pirates and privateers.
          - target: Para proteger o porto.
            meaning: To protect the harbour.
      these-guns-from-second:
        isSmallTalk: true
        target: Estes canhões são da Segunda Guerra?
        english: Are these guns from the Second World War?
        responses:
          - target: Os antiaéreos são.
            meaning: The anti-aircraft ones are.
          - target: Esses são bem mais antigos.
            meaning: Those are much older.
  terra-nostra:
    name: Parque Terra Nostra
    englishName: Terra Nostra Park
    kind: Garden
    scenario: outdoor_sight
    position: [37.7715, -25.3135]
    matchRadiusM: 300
    note: >-
      This historic garden in Furnas surrounds a huge thermal pool, orange with iron. Wear an old, dark swimsuit, and keep your head out of
      the water.
    phrases:
      hire-towels-lockers-by:
        target: Alugam toalhas e cacifos junto ao tanque?
        english: Can I hire towels and lockers by the pool?
        responses:
          - target: Peça aqui na entrada.
            meaning: Ask here at the entrance.
          - target: Sim, com caução.
            meaning: Yes, with a deposit.
      iron-water-stain-swimwear:
        target: A água férrea mancha o fato de banho?
        english: Does the iron water stain swimwear?
        responses:
          - target: Mancha, use um escuro.
            meaning: It does; wear a dark one.
          - target: Sim, e as toalhas também.
            meaning: Yes, and towels too.
      how-warm-pool:
        answerInput: number
        target: A que temperatura está o tanque?
        english: How warm is the pool?
        responses:
          - target: Perto dos trinta e oito graus.
            meaning: Around thirty-eight degrees.
          - target: Quente, saia se ficar com tonturas.
            meaning: Hot; get out if you feel dizzy.
      stew-from-hot-springs:
        target: O cozido das caldeiras tem de ser reservado?
        english: Does the stew from the hot springs need booking?
        responses:
          - target: Convém, fica horas debaixo da terra.
            meaning: It’s wise; it spends hours underground.
          - target: Pergunte no restaurante do hotel.
            meaning: Ask at the hotel restaurant.
  gorreana:
    name: Chá Gorreana
    englishName: Gorreana Tea Factory
    kind: Tea Factory
    scenario: attraction
    position: [37.8183, -25.4025]
    matchRadiusM: 250
    note: >-
      Tea has been grown and made on this north-coast estate since 1883. You can walk through the working factory, so keep clear of the
      machines.
    phrases:
      where-plantation-trail-begin:
        target: Onde começa o trilho da plantação?
        english: Where does the plantation trail begin?
        responses:
          - target: Do outro lado da estrada, cuidado ao atravessar.
            meaning: Across the road; take care crossing.
          - target: Ali em cima, leva uma hora e tal.
            meaning: Up there; it takes an hour or so.
      which-black-tea-best:
        target: Qual dos pretos fica melhor com leite?
        english: Which black tea is best with milk?
        responses:
          - target: Leve o mais encorpado, este.
            meaning: Take the fullest-bodied, this one.
          - target: Nós bebemo-lo simples!
            meaning: We drink it plain!
      english-machines-still-work:
        isSmallTalk: true
        target: As máquinas inglesas ainda trabalham?
        english: Do the English machines still work?
        responses:
          - target: Todos os dias de colheita.
            meaning: Every harvest day.
          - target: Sim, mas hoje estão paradas.
            meaning: Yes, but they’re idle today.
      green-black-tea-come:
        isSmallTalk: true
        target: O chá verde e o preto vêm da mesma planta?
        english: Do green and black tea come from the same plant?
        responses:
          - target: Vêm, muda só o processo.
            meaning: Yes, only the process differs.
          - target: Sim, o preto é oxidado.
            meaning: Yes, the black is oxidised.
  vista-do-rei:
    name: Miradouro da Vista do Rei
    englishName: Vista do Rei Viewpoint
    kind: Viewpoint
    scenario: outdoor_sight
    position: [37.8394, -25.7948]
    matchRadiusM: 200
    note: >-
      This viewpoint looks over the twin lakes of Sete Cidades from the crater rim. Parking is time-limited, and the derelict hotel beside
      it is unsafe.
    phrases:
      how-long-leave-car:
        answerInput: number
        target: Quanto tempo posso deixar o carro no miradouro?
        english: How long can I leave the car at the viewpoint?
        responses:
          - target: Uns vinte minutos.
            meaning: About twenty minutes.
          - target: Para caminhar, use o parque de trás.
            meaning: If you’re hiking, use the car park further back.
      rim-trail-go-down:
        target: O trilho da cumeeira desce às Sete Cidades?
        english: Does the rim trail go down to Sete Cidades?
        responses:
          - target: Desce, são umas duas horas.
            meaning: Yes, it’s about two hours.
          - target: Sim, mas combine o regresso.
            meaning: Yes, but arrange your way back.
      which-green-lake-which:
        isSmallTalk: true
        target: Qual é a lagoa verde e qual é a azul?
        english: Which is the green lake and which the blue?
        responses:
          - target: A verde é a mais próxima.
            meaning: The green is the nearer one.
          - target: Sem sol, parecem iguais.
            meaning: Without sun they look the same.
      when-hydrangeas-bloom:
        isSmallTalk: true
        target: Quando florescem as hortênsias?
        english: When do the hydrangeas bloom?
        responses:
          - target: Em julho é quando estão mais bonitas.
            meaning: They’re at their best in July.
          - target: No verão, a estrada fica azul.
            meaning: In summer the road turns blue.
  caldeira-velha:
    name: Caldeira Velha
    kind: Hot Spring
    scenario: outdoor_sight
    position: [37.783, -25.5003]
    matchRadiusM: 250
    note: >-
      Warm pools lie among tree ferns on the slope of the Fogo volcano. Numbers are limited by session, and the bubbling spring behind the
      fence is scalding.
    phrases:
      booking-include-bathing-pools:
        target: A minha reserva inclui banho nas poças?
        english: Does my booking include bathing in the pools?
        responses:
          - target: Inclui, tem hora e meia.
            meaning: It does; you have an hour and a half.
          - target: Não, é só a visita.
            meaning: No, it’s just the visit.
      waterfall-pool-colder:
        target: A poça da cascata é mais fria?
        english: Is the waterfall pool colder?
        responses:
          - target: É, a água é apenas morna.
            meaning: Yes, the water is only lukewarm.
          - target: É, as quentes são as de baixo.
            meaning: Yes, the hot ones are lower down.
      should-take-off-silver:
        target: Devo tirar as joias de prata?
        english: Should I take off silver jewellery?
        responses:
          - target: Sim, podem escurecer.
            meaning: Yes, it can tarnish.
          - target: É melhor guardá-las no cacifo.
            meaning: Best put it in a locker.
      drive-up-lagoa-fogo:
        target: Pode-se subir de carro à Lagoa do Fogo?
        english: Can we drive up to Lagoa do Fogo?
        responses:
          - target: No verão, só no autocarro.
            meaning: In summer, only on the shuttle.
          - target: Hoje pode, mas há nevoeiro.
            meaning: You can today, but it’s foggy.
