name: Ostrava
countryCode: CZ
position: [49.8347, 18.282]
radiusKm: 14
venues:
  dolni-vitkovice:
    name: Dolní Vítkovice
    englishName: Lower Vítkovice
    kind: Ironworks
    scenario: attraction
    position: [49.8195, 18.279]
    matchRadiusM: 400
    note: >-
      A coal mine, coking plant and blast furnaces stand together on one preserved site. The grounds are free, but furnace tours need a
      ticket, a helmet and sturdy shoes.
    phrases:
      tour-go-inside-blast:
        target: Jde se při prohlídce i dovnitř vysoké pece?
        english: Does the tour go inside the blast furnace?
        responses:
          - target: Ano, přímo do ní.
            meaning: Yes, right into it.
          - target: Ano, nahoru jedeme výtahem.
            meaning: Yes, we go up by lift.
      cafe-top-furnace-open:
        target: Je kavárna na vrcholu pece otevřená?
        english: Is the café on top of the furnace open?
        responses:
          - target: Ano, ale potřebujete vstupenku.
            meaning: Yes, but you need a ticket.
          - target: Dnes ne, moc fouká.
            meaning: Not today. It’s too windy.
      was-gong-really-gasholder:
        isSmallTalk: true
        target: Byl Gong opravdu plynojem?
        english: Was the Gong really a gasholder?
        responses:
          - target: Ano, teď je to koncertní sál.
            meaning: Yes, it’s a concert hall now.
          - target: Ano, plášť je původní.
            meaning: Yes, the shell is original.
      when-was-iron-last:
        isSmallTalk: true
        target: Kdy se tu naposledy tavilo železo?
        english: When was iron last smelted here?
        responses:
          - target: V roce devadesát osm.
            meaning: In ninety-eight.
          - target: Koncem devadesátých let.
            meaning: In the late nineties.
  world-of-technology:
    name: Velký svět techniky
    englishName: Big World of Technology
    kind: Science Centre
    scenario: attraction
    position: [49.8196, 18.2825]
    matchRadiusM: 80
    note: >-
      This science centre has a mirrored front that reflects the old ironworks. Say “Velký svět” at the desk, as the smaller “Malý svět”
      nearby has its own ticket. Ask about film and show times first, then try the exhibits for yourself.
    phrases:
      what-difference-between-big:
        target: Jaký je rozdíl mezi Velkým a Malým světem?
        english: What’s the difference between the Big and Small Worlds?
        responses:
          - target: Malý je o historii průmyslu.
            meaning: The Small one is about industrial history.
          - target: Tady je víc pokusů.
            meaning: There are more experiments here.
      where-giant-blowing-engines:
        target: Kde jsou ta obří dmychadla?
        english: Where are the giant blowing engines?
        responses:
          - target: V Malém světě, v jiné budově.
            meaning: In the Small World, in another building.
          - target: Ve staré ústředně.
            meaning: In the old power station.
      children-world-three-year:
        target: Je Dětský svět i pro tříleté?
        english: Is the Children’s World for three-year-olds too?
        responses:
          - target: Ano, přesně pro ně.
            meaning: Yes, exactly for them.
          - target: Ano, vezměte náhradní tričko.
            meaning: Yes, bring a spare T-shirt.
      film-cinema-english-sound:
        target: Dá se film ve vašem kině poslouchat anglicky?
        english: Can I listen to the film in your cinema in English?
        responses:
          - target: Zjistím, jestli máme sluchátka.
            meaning: I’ll see if we have headphones.
          - target: Dnes jen česky.
            meaning: Only in Czech today.
  landek:
    name: Landek Park
    kind: Mine
    scenario: museum
    position: [49.8665, 18.262]
    matchRadiusM: 300
    note: >-
      The mining museum occupies the Anselm colliery under Landek hill. Guides are often former miners and like the greeting “Zdař Bůh”.
    phrases:
      good-luck-as-miners:
        target: Zdař Bůh! Kdy se fárá?
        english: Good luck, as miners say! When do we go down?
        responses:
          - target: Zdař Bůh! V celou.
            meaning: Good luck! On the hour.
          - target: Za chvíli, vezměte si helmu.
            meaning: Shortly. Take a helmet.
      how-deep-cage-go:
        isSmallTalk: true
        target: Jak hluboko ta klec sjede?
        english: How deep does the cage go?
        responses:
          - target: Jen pár metrů.
            meaning: Only a few metres.
          - target: Moc hluboko ne, ale zážitek to je.
            meaning: Not very deep, but it’s quite an experience.
      why-clothes-hang-chains:
        isSmallTalk: true
        target: Proč visí oblečení na řetězech?
        english: Why do the clothes hang on chains?
        responses:
          - target: Aby uschlo a nezabíralo místo.
            meaning: To dry and save space.
          - target: Tak vypadala hornická šatna.
            meaning: That’s how a miners’ changing room looked.
      where-was-landek-venus:
        isSmallTalk: true
        target: Kde se našla Landecká venuše?
        english: Where was the Landek Venus found?
        responses:
          - target: Nahoře na kopci.
            meaning: Up on the hill.
          - target: V tábořišti lovců mamutů.
            meaning: In a mammoth hunters’ camp.
  michal-mine:
    name: Důl Michal
    englishName: Michal Mine
    kind: Mine
    scenario: museum
    position: [49.842, 18.3445]
    matchRadiusM: 120
    note: >-
      This colliery was left as if the last shift had just ended. Wait for the guide, who follows the miner’s route above ground, and ask
      for an English text. Wear sturdy shoes and leave the tags, lamps and levers as they lie.
    phrases:
      michal-tour-go-underground:
        target: Jde se na Michalu i pod zem?
        english: Does the Michal tour go underground?
        responses:
          - target: Ne, jáma je zasypaná.
            meaning: No, the shaft is filled in.
          - target: Ne, jde se jen ze šatny k těžní věži.
            meaning: No, only from the changing room to the headframe.
      run-old-steam-engine:
        target: Spouštíte starý parní stroj?
        english: Do you run the old steam engine?
        responses:
          - target: Jen při akcích.
            meaning: Only at events.
          - target: Dnes ne, ale uvidíte ho.
            meaning: Not today, but you’ll see it.
      what-were-metal-tags:
        isSmallTalk: true
        target: K čemu byly ty kovové známky?
        english: What were the metal tags for?
        responses:
          - target: Aby se vědělo, kdo je dole.
            meaning: To know who was below.
          - target: Každý horník měl své číslo.
            meaning: Each miner had his number.
      was-left-as-was:
        isSmallTalk: true
        target: Zůstalo to tu jako po poslední směně?
        english: Was it left as it was after the last shift?
        responses:
          - target: Ano, schválně.
            meaning: Yes, deliberately.
          - target: Ano, ani jsme nemalovali.
            meaning: Yes, we didn’t even repaint.
  new-city-hall:
    name: Nová radnice
    englishName: New City Hall
    kind: Tower
    scenario: attraction
    position: [49.8417, 18.2913]
    matchRadiusM: 90
    note: >-
      The country’s tallest town hall tower has a lift to an open deck. Buy tickets at the information centre and ask the guide to name the
      landmarks.
    phrases:
      may-ride-paternoster-lift:
        target: Můžu se svézt páternosterem?
        english: May I ride the paternoster lift?
        responses:
          - target: Zeptejte se vrátného.
            meaning: Ask the porter.
          - target: Na věž jede jiný výtah.
            meaning: A different lift goes up the tower.
      which-hill-ema-slag:
        isSmallTalk: true
        target: Který kopec je halda Ema?
        english: Which hill is the Ema slag heap?
        responses:
          - target: Ten špičatý za řekou.
            meaning: The pointed one beyond the river.
          - target: Tamhle, občas z ní jde kouř.
            meaning: Over there. It sometimes smokes.
      see-into-poland-from:
        isSmallTalk: true
        target: Je odsud vidět do Polska?
        english: Can you see into Poland from here?
        responses:
          - target: Ano, je to deset kilometrů.
            meaning: Yes, it’s ten kilometres away.
          - target: Ano, a na druhé straně Beskydy.
            meaning: Yes, with the Beskids on the other side.
      where-moravia-silesia-border:
        isSmallTalk: true
        target: Kudy vede hranice Moravy a Slezska?
        english: Where does the Moravia–Silesia border run?
        responses:
          - target: Po řece pod námi.
            meaning: Along the river below us.
          - target: Za mostem už je Slezsko.
            meaning: Across the bridge it’s Silesia.
  castle:
    name: Slezskoostravský hrad
    englishName: Silesian Ostrava Castle
    kind: Castle
    scenario: museum
    position: [49.8305, 18.2998]
    matchRadiusM: 90
    note: >-
      This small castle sank as coal was mined beneath it, and now hosts fairs and family exhibitions. Ask at the gate whether there is an
      “akce”, an event, as it can change your ticket and what is open. The footbridge is the easy way back to the centre.
    phrases:
      witchcraft-exhibition-cellar:
        target: Je ve sklepě výstava o čarodějnicích?
        english: Is the witchcraft exhibition in the cellar?
        responses:
          - target: Ano, trochu strašidelná.
            meaning: Yes, and a bit spooky.
          - target: Výstavy se mění, tady je seznam.
            meaning: The exhibitions change. Here’s the list.
      fair-courtyard-today:
        target: Je dnes na nádvoří jarmark?
        english: Is there a fair in the courtyard today?
        responses:
          - target: Ano, i se šermíři.
            meaning: Yes, with swordsmen.
          - target: Až o víkendu.
            meaning: Not until the weekend.
      footbridge-over-ostravice-lead:
        target: Vede lávka přes Ostravici do centra?
        english: Does the footbridge over the Ostravice lead to the centre?
        responses:
          - target: Ano, k Černé louce.
            meaning: Yes, to Černá louka.
          - target: Ano, jste tam za deset minut.
            meaning: Yes, you’re there in ten minutes.
      how-far-did-castle:
        isSmallTalk: true
        target: O kolik hrad klesl kvůli těžbě?
        english: How far did the castle sink because of mining?
        responses:
          - target: O šestnáct metrů.
            meaning: By sixteen metres.
          - target: O tolik, že už není na kopci.
            meaning: So far that it’s no longer on a hill.
  zoo:
    name: Zoo Ostrava
    englishName: Ostrava Zoo
    kind: Zoo
    scenario: attraction
    position: [49.8455, 18.3235]
    matchRadiusM: 500
    note: >-
      One of the country’s largest zoos spreads through woods and ponds. Trolleybuses stop at the gate; allow plenty of walking time.
    phrases:
      when-elephant-talk:
        answerInput: time
        target: Kdy je povídání u slonů?
        english: When is the elephant talk?
        responses:
          - target: Kolem poledne.
            meaning: Around midday.
          - target: V zimě jen o víkendu.
            meaning: Only at weekends in winter.
      where-bears-live-together:
        target: Kde jsou medvědi společně s opicemi?
        english: Where do the bears live together with monkeys?
        responses:
          - target: V expozici Čitván.
            meaning: In the Chitwan exhibit.
          - target: Dole u rybníka.
            meaning: Down by the pond.
      chimpanzees-house-evolution:
        target: Jsou šimpanzi v Pavilonu evoluce?
        english: Are the chimpanzees in the House of Evolution?
        responses:
          - target: Ano, nebo ve výběhu vedle.
            meaning: Yes, or in the enclosure beside it.
          - target: Ano, zavírá dřív než zoo.
            meaning: Yes. It shuts before the zoo does.
      rhododendrons-out-botanical-park:
        target: Kvetou už rododendrony v botanickém parku?
        english: Are the rhododendrons out in the botanical park?
        responses:
          - target: Ano, jděte Cestou stínů.
            meaning: Yes, take the Path of Shadows.
          - target: Až v květnu.
            meaning: Not until May.
  stodolni:
    name: Stodolní ulice
    englishName: Stodolní Street
    kind: Bar Street
    scenario: bar
    position: [49.8355, 18.2835]
    matchRadiusM: 180
    note: >-
      Ostrava’s nightlife street is lined with bars and is liveliest on Friday and Saturday. Door staff check ages; keep an eye on your
      drink.
    phrases:
      when-stodolni-come-alive:
        target: Kdy to na Stodolní ožívá?
        english: When does Stodolní come alive?
        responses:
          - target: V pátek po desáté.
            meaning: On Fridays after ten.
          - target: Přes týden je tu klid.
            meaning: It’s quiet during the week.
      pour-ostravar-radegast:
        target: Točíte Ostravar, nebo Radegast?
        english: Do you pour Ostravar or Radegast?
        responses:
          - target: Ostravar, jsme v Ostravě.
            meaning: Ostravar. This is Ostrava.
          - target: Radegast, ten je víc hořký.
            meaning: Radegast. It’s more bitter.
      which-club-street-plays:
        target: Ve kterém klubu tu hrají rock?
        english: Which club here plays rock?
        responses:
          - target: Zkuste to za rohem.
            meaning: Try round the corner.
          - target: Dnes je všude diskotéka.
            meaning: It’s disco everywhere tonight.
      anything-from-stodolni-poruba:
        target: Jede v noci něco ze Stodolní do Poruby?
        english: Is there anything from Stodolní to Poruba at night?
        responses:
          - target: Ano, noční tramvaj.
            meaning: Yes, a night tram.
          - target: Radši si zavolejte taxi.
            meaning: Better call a taxi.
  svinov:
    name: Ostrava-Svinov
    scenario: train_station
    position: [49.8213, 18.2095]
    matchRadiusM: 180
    note: >-
      Say just “Svinov”: most expresses call here as well as at the main station, so check which your ticket names. Trams leave from the
      road bridge, at the stop “Svinov mosty”. Tap a bank card on board.
    phrases:
      centre-get-off-here:
        target: Mám do centra vystoupit tady, nebo na hlavním?
        english: For the centre, do I get off here or at the main station?
        responses:
          - target: Jde to z obou.
            meaning: Either works.
          - target: Tady, a pak tramvají.
            meaning: Here, then take a tram.
      which-way-trams-svinov:
        target: Kudy na tramvaj na Svinovské mosty?
        english: Which way to the trams on the Svinov bridges?
        responses:
          - target: Ven doleva a nahoru.
            meaning: Out to the left and up.
          - target: Jděte za ostatními, je tam i výtah.
            meaning: Follow the others. There’s a lift too.
      train-from-here-mosnov:
        target: Jezdí odsud vlak na letiště Mošnov?
        english: Is there a train from here to Mošnov airport?
        responses:
          - target: Ano, až k terminálu.
            meaning: Yes, right to the terminal.
          - target: Ano, ale ne každou hodinu.
            meaning: Yes, but not every hour.
      sell-paper-ticket-ostrava:
        target: Prodáte mi papírový lístek na ostravskou tramvaj?
        english: Can you sell me a paper ticket for Ostrava’s trams?
        responses:
          - target: Stačí přiložit kartu ve voze.
            meaning: Just tap your card on board.
          - target: Ne, pípněte při nástupu i výstupu.
            meaning: No, tap when you get on and off.
  airport:
    name: Letiště Leoše Janáčka Ostrava
    englishName: Ostrava Airport
    scenario: airport
    position: [49.696, 18.1205]
    matchRadiusM: 1200
    note: >-
      The airport at Mošnov has its own railway station beside the terminal. Connections are sparse, so check the next one as soon as you
      land.
    phrases:
      train-svinov-connect-arrival:
        target: Navazuje na přílet vlak do Svinova?
        english: Does a train to Svinov connect with the arrival?
        responses:
          - target: Ano, jede za půl hodiny.
            meaning: Yes, it leaves in half an hour.
          - target: Teď ne, dřív pojede autobus.
            meaning: Not now. A bus will go sooner.
      reach-station-under-cover:
        target: Dojdu na nádraží suchou nohou?
        english: Can I reach the station under cover?
        responses:
          - target: Ano, krytou chodbou.
            meaning: Yes, by a covered walkway.
          - target: Je hned vedle haly.
            meaning: It’s right beside the hall.
      how-much-taxi-from:
        answerInput: price
        target: Kolik stojí taxi z Mošnova do Ostravy?
        english: How much is a taxi from Mošnov to Ostrava?
        responses:
          - target: Kolem osmi set.
            meaning: Around eight hundred.
          - target: Domluvte si cenu předem.
            meaning: Agree the price first.
      how-get-beskid-mountains:
        target: Jak se odsud dostanu do Beskyd?
        english: How do I get to the Beskid mountains from here?
        responses:
          - target: Nejlépe autem.
            meaning: By car is best.
          - target: Autobusem s přestupem.
            meaning: By bus, with a change.
