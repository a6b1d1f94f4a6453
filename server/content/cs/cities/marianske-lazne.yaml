name: Mariánské Lázně
countryCode: CZ
position: [49.9646, 12.7012]
radiusKm: 11
venues:
  colonnade:
    name: Hlavní kolonáda
    englishName: Main Colonnade
    kind: Colonnade
    scenario: outdoor_sight
    position: [49.9772, 12.7064]
    matchRadiusM: 70
    note: >-
      The cast-iron colonnade of 1889 is the heart of the spa. Buy a spouted cup, a “pohárek”, and do as the patients do: sip slowly while
      you stroll. Ask for a “teplá oplatka” to get your wafer warm.
    phrases:
      one-warm-kolonada-wafer:
        target: Jednu teplou oplatku Kolonáda.
        english: One warm Kolonáda wafer.
        responses:
          - target: Oříškovou, nebo čokoládovou?
            meaning: Hazelnut or chocolate?
          - target: Hned, jen ji nahřeju.
            meaning: Right away. I’ll just warm it.
      when-ceremonial-opening-springs:
        target: Kdy je slavnostní otevírání pramenů?
        english: When is the ceremonial opening of the springs?
        responses:
          - target: V květnu.
            meaning: In May.
          - target: Na začátku lázeňské sezony.
            meaning: At the start of the spa season.
      whole-colonnade-cast-iron:
        isSmallTalk: true
        target: Je celá kolonáda z litiny?
        english: Is the whole colonnade cast iron?
        responses:
          - target: Ano, odlili ji v Blansku.
            meaning: Yes, it was cast in Blansko.
          - target: Konstrukce ano, strop je dřevěný.
            meaning: The frame is. The ceiling is wood.
      what-ceiling-paintings-show:
        isSmallTalk: true
        target: Co je na těch stropních malbách?
        english: What do the ceiling paintings show?
        responses:
          - target: Touha člověka létat.
            meaning: Mankind’s longing to fly.
          - target: Je tam i kosmonaut.
            meaning: There’s even a cosmonaut.
  singing-fountain:
    name: Zpívající fontána
    englishName: Singing Fountain
    kind: Fountain
    scenario: outdoor_sight
    position: [49.9762, 12.7066]
    matchRadiusM: 40
    note: >-
      The fountain plays to music from spring to autumn, usually on odd hours. It is free to watch; stand upwind to stay dry.
    phrases:
      fountain-play-every-odd:
        target: Hraje fontána každou lichou hodinu?
        english: Does the fountain play every odd hour?
        responses:
          - target: Ano, v sezoně.
            meaning: Yes, in season.
          - target: V zimě nehraje vůbec.
            meaning: In winter it doesn’t play at all.
      which-piece-next:
        target: Která skladba bude hrát jako další?
        english: Which piece is next?
        responses:
          - target: Myslím, že Chopin.
            meaning: Chopin, I think.
          - target: Program je na tabuli vedle.
            meaning: The programme is on the board beside it.
      when-fountain-lit-colour:
        answerInput: time
        target: Kdy je fontána barevně nasvícená?
        english: When is the fountain lit in colour?
        responses:
          - target: Večer po setmění.
            meaning: In the evening after dark.
          - target: Při posledních dvou skladbách.
            meaning: For the last two pieces.
      where-won-get-sprayed:
        target: Kde na nás nebude stříkat?
        english: Where won’t we get sprayed?
        responses:
          - target: Na straně u kolonády.
            meaning: On the colonnade side.
          - target: V tom větru všude trochu.
            meaning: In this wind, a bit everywhere.
  cross-spring:
    name: Křížový pramen
    englishName: Cross Spring
    kind: Spring
    scenario: spa
    position: [49.9785, 12.7058]
    matchRadiusM: 45
    note: >-
      The town’s best-known spring is served in a domed pavilion with several others. The water is cold, salty and laxative, so take only a
      little.
    phrases:
      cross-spring-laxative:
        target: Je Křížový pramen projímavý?
        english: Is the Cross Spring a laxative?
        responses:
          - target: Ano, pijte opatrně.
            meaning: Yes, drink with care.
          - target: Po větším množství ano.
            meaning: In larger amounts, yes.
      which-tap-rudolf-spring:
        target: Který kohoutek je Rudolfův pramen?
        english: Which tap is the Rudolf Spring?
        responses:
          - target: Ten s cedulkou vpravo.
            meaning: The labelled one on the right.
          - target: Tenhle, chutná jemněji.
            meaning: This one. It tastes milder.
      may-fill-bottle:
        target: Můžu si ho natočit do lahve?
        english: May I fill a bottle with it?
        responses:
          - target: Můžete, ale brzy se zakalí.
            meaning: You may, but it soon goes cloudy.
          - target: Nejlepší je hned u pramene.
            meaning: It’s best right at the spring.
      why-springs-here-cold:
        isSmallTalk: true
        target: Proč jsou zdejší prameny studené?
        english: Why are the springs here cold?
        responses:
          - target: Jsou to kyselky, ne vřídla.
            meaning: They’re carbonated springs, not hot ones.
          - target: Horké mají ve Varech.
            meaning: The hot ones are in Karlovy Vary.
  nove-lazne:
    name: Nové Lázně
    scenario: spa
    position: [49.9735, 12.7072]
    matchRadiusM: 80
    note: >-
      This palatial spa hotel keeps its Roman Baths of 1896 and the cabin built for Edward VII. Non-residents should ask at spa reception
      first.
    phrases:
      non-residents-use-roman:
        target: Smějí do Římských lázní i lidé zvenku?
        english: Can non-residents use the Roman Baths?
        responses:
          - target: Ano, když je volná kapacita.
            meaning: Yes, when there’s room.
          - target: Dnes jen naši hosté.
            meaning: Only our guests today.
      book-bath-royal-cabin:
        target: Dá se objednat koupel v Královské kabině?
        english: Can I book a bath in the Royal Cabin?
        responses:
          - target: Ano, několik dní předem.
            meaning: Yes, several days ahead.
          - target: Ano, je ale o dost dražší.
            meaning: Yes, but it costs a good deal more.
      how-dry-gas-bath:
        target: Jak probíhá suchá plynová koupel?
        english: How does the dry gas bath work?
        responses:
          - target: Ležíte ve vaku s plynem.
            meaning: You lie in a bag filled with gas.
          - target: Nejdřív ji musí schválit lékař.
            meaning: A doctor must approve it first.
      walk-centralni-lazne-indoors:
        target: Projdu v županu chodbou do Centrálních Lázní?
        english: Can I walk to Centrální Lázně indoors in my robe?
        responses:
          - target: Ano, hotely jsou propojené.
            meaning: Yes, the hotels are linked.
          - target: Ano, sledujte cedule.
            meaning: Yes, follow the signs.
  town-museum:
    name: Městské muzeum
    englishName: Town Museum
    scenario: museum
    position: [49.9775, 12.7092]
    matchRadiusM: 50
    note: >-
      The town museum occupies the house where Goethe stayed in 1823, so locals also know it as “Goethův dům”. Ask at the desk whether the
      film about the spa can be shown in English. The period furniture in his rooms is not for sitting on.
    phrases:
      goethe-rooms-included:
        target: Jsou Goethovy pokoje v ceně vstupenky?
        english: Are Goethe’s rooms included in the ticket?
        responses:
          - target: Ano, platí na celý dům.
            meaning: Yes, it covers the whole house.
          - target: Ano, ale teď je tam skupina.
            meaning: Yes, but there’s a group in there now.
      anything-king-edward:
        target: Máte něco o králi Edwardovi?
        english: Have you anything on King Edward?
        responses:
          - target: Ano, jezdil sem často.
            meaning: Yes, he came here often.
          - target: Fotky, i z golfového hřiště.
            meaning: Photos, including from the golf course.
      show-film-how-spa:
        target: Promítáte film o vzniku lázní?
        english: Do you show a film on how the spa began?
        responses:
          - target: Ano, pustím ho anglicky.
            meaning: Yes, I’ll put it on in English.
          - target: Až po téhle skupině.
            meaning: After this group.
      which-rooms-did-goethe:
        isSmallTalk: true
        target: Ve kterých pokojích bydlel Goethe?
        english: Which rooms did Goethe stay in?
        responses:
          - target: V prvním patře.
            meaning: On the first floor.
          - target: Nahoře, nábytek je původní.
            meaning: Upstairs. The furniture is original.
      who-was-ulrike:
        isSmallTalk: true
        target: Kdo byla Ulrika?
        english: Who was Ulrike?
        responses:
          - target: Jeho poslední láska.
            meaning: His last love.
          - target: Dívka, kterou požádal o ruku.
            meaning: The girl he proposed to.
  boheminium:
    name: Park Boheminium
    kind: Miniature Park
    scenario: attraction
    position: [49.9711, 12.7207]
    matchRadiusM: 180
    note: >-
      Detailed models of Czech landmarks stand in a hilltop park. Stay on the paths and do not touch the miniatures.
    phrases:
      cable-car-down-town:
        target: Jede dolů do města kabinková lanovka?
        english: Is the cable car down to town running?
        responses:
          - target: Ano, od hotelu Krakonoš.
            meaning: Yes, from the Krakonoš hotel.
          - target: Dnes ne, musíte pěšky lesem.
            meaning: Not today. You’ll have to walk through the wood.
      where-little-karlstejn:
        target: Kde stojí malý Karlštejn?
        english: Where is the little Karlštejn?
        responses:
          - target: Dál po cestě, nepřehlédnete ho.
            meaning: Further along the path. You can’t miss it.
          - target: Číslo najdete v plánku.
            meaning: You’ll find its number on the plan.
      what-scale-models:
        isSmallTalk: true
        target: V jakém měřítku jsou ty modely?
        english: What scale are the models?
        responses:
          - target: Jedna ku dvaceti pěti.
            meaning: One to twenty-five.
          - target: Jsou pětadvacetkrát menší než ve skutečnosti.
            meaning: They’re twenty-five times smaller than the real thing.
      how-long-one-model:
        isSmallTalk: true
        target: Jak dlouho se jeden model staví?
        english: How long does one model take to build?
        responses:
          - target: Měsíce, někdy roky.
            meaning: Months, sometimes years.
          - target: Ty velké i dva roky.
            meaning: The big ones up to two years.
  kynzvart:
    name: Zámek Kynžvart
    englishName: Kynžvart Chateau
    kind: Palace
    scenario: museum
    position: [50.0042, 12.6055]
    matchRadiusM: 200
    note: >-
      Chancellor Metternich’s summer seat is seen on guided tours. Ask for the “kabinet kuriozit” when buying, as his cabinet of curiosities
      is not on every route. If you have a wait, the park is large, so keep an eye on the time.
    phrases:
      cabinet-curiosities-tour:
        target: Je v prohlídce kabinet kuriozit?
        english: Is the cabinet of curiosities on the tour?
        responses:
          - target: Ten je na druhém okruhu.
            meaning: That’s on the second route.
          - target: Ano, pokud máte tenhle lístek.
            meaning: Yes, if you have this ticket.
      where-metternich-study:
        target: Kde je Metternichova pracovna?
        english: Where is Metternich’s study?
        responses:
          - target: V patře u knihovny.
            meaning: Upstairs by the library.
          - target: Dojdeme tam za chvíli.
            meaning: We’ll reach it shortly.
      kynzvart-daguerreotype-show:
        target: Je kynžvartská daguerrotypie vystavená?
        english: Is the Kynžvart daguerreotype on show?
        responses:
          - target: Jen kopie.
            meaning: Only a copy.
          - target: Originál nesnese světlo.
            meaning: The original can’t stand light.
      really-egyptian-mummies:
        isSmallTalk: true
        target: Máte tu opravdu egyptské mumie?
        english: Do you really have Egyptian mummies?
        responses:
          - target: Ano, dvě.
            meaning: Yes, two.
          - target: Ano, kancléř je dostal darem.
            meaning: Yes, they were a gift to the chancellor.
  station:
    name: Mariánské Lázně
    scenario: train_station
    position: [49.9571, 12.6951]
    matchRadiusM: 300
    note: >-
      The station is about three kilometres below the spa quarter, so take a trolleybus from the forecourt and ask for “centrum”. The branch
      line to Karlovy Vary has its own operator; check that your ticket covers it.
    phrases:
      which-trolleybus-goes-colonnade:
        answerInput: number
        target: Který trolejbus jede ke kolonádě?
        english: Which trolleybus goes to the colonnade?
        responses:
          - target: Pětka, do centra.
            meaning: Number five, to the centre.
          - target: Skoro každý, pak kousek pěšky.
            meaning: Nearly any, then a short walk.
      karlovy-vary-train-stop:
        target: Staví vlak do Varů v Bečově?
        english: Does the Karlovy Vary train stop at Bečov?
        responses:
          - target: Ano, zhruba v půlce.
            meaning: Yes, about halfway.
          - target: Ano, zámek uvidíte z okna.
            meaning: Yes, you’ll see the castle from the window.
      where-buy-ticket-branch:
        target: Kde koupím lístek na tu lokálku přes Teplou?
        english: Where do I buy a ticket for the branch line via Teplá?
        responses:
          - target: Přímo ve vlaku.
            meaning: On the train itself.
          - target: Jezdí tam jiný dopravce.
            meaning: A different operator runs it.
      going-frantiskovy-lazne-where:
        target: Jedu do Františkových Lázní, kde přestoupím?
        english: I’m going to Františkovy Lázně. Where do I change?
        responses:
          - target: V Chebu.
            meaning: At Cheb.
          - target: Tenhle jede až tam.
            meaning: This one goes all the way.
