name: Liberec
countryCode: CZ
position: [50.7671, 15.0562]
radiusKm: 12
venues:
  jested:
    name: Ještěd
    englishName: Ještěd Tower
    kind: Tower Hotel
    scenario: hotel
    position: [50.7326, 14.9847]
    matchRadiusM: 120
    note: >-
      The silver spire on the summit is both a transmitter and a 1970s hotel. The weather changes fast, so ask how you will get down before
      you settle in.
    phrases:
      how-get-down-horni:
        target: Jak se dostanu dolů do Horního Hanychova?
        english: How do I get down to Horní Hanychov?
        responses:
          - target: Pěšky asi za hodinu.
            meaning: On foot, in about an hour.
          - target: Zavoláme vám taxi.
            meaning: We’ll call you a taxi.
      room-original-furniture:
        target: Máte pokoj s původním nábytkem?
        english: Have you a room with the original furniture?
        responses:
          - target: Ano, retro pokoj.
            meaning: Yes, a retro room.
          - target: Ty jsou na dnešek obsazené.
            meaning: Those are taken tonight.
      sunrise-visible-above-clouds:
        target: Bude ráno nad mraky vidět východ slunce?
        english: Will the sunrise be visible above the clouds?
        responses:
          - target: Při inverzi ano.
            meaning: If there’s an inversion, yes.
          - target: Hlásí mlhu i nahoře.
            meaning: Fog is forecast up here too.
      where-statue-crying-martian:
        target: Kde je socha plačícího Marťana?
        english: Where is the statue of the crying Martian?
        responses:
          - target: Venku kousek pod věží.
            meaning: Outside, just below the tower.
          - target: Obejděte hotel, je malá.
            meaning: Walk round the hotel. It’s small.
  town-hall:
    name: Liberecká radnice
    englishName: Liberec Town Hall
    kind: Town Hall
    scenario: museum
    position: [50.77, 15.0585]
    matchRadiusM: 55
    note: >-
      Textile wealth built this neo-Renaissance town hall in the 1890s. It is a working office, so arrange a tour at the information centre.
    phrases:
      see-stained-glass-ceremonial:
        target: Uvidíme vitráže v obřadní síni?
        english: Will we see the stained glass in the ceremonial hall?
        responses:
          - target: Ano, pokud není svatba.
            meaning: Yes, unless there’s a wedding.
          - target: Ano, i na schodišti.
            meaning: Yes, and on the staircase.
      see-jested-from-town:
        target: Je z radniční věže vidět Ještěd?
        english: Can you see Ještěd from the town hall tower?
        responses:
          - target: Ano, máte ho přímo před sebou.
            meaning: Yes, it’s right in front of you.
          - target: Dnes je v mracích.
            meaning: It’s in cloud today.
      why-look-vienna-town:
        isSmallTalk: true
        target: Proč vypadá jako vídeňská radnice?
        english: Why does it look like Vienna’s town hall?
        responses:
          - target: Architekt byl z Vídně.
            meaning: The architect was from Vienna.
          - target: Město se chtělo Vídni vyrovnat.
            meaning: The town wanted to match Vienna.
      what-tank-track-by:
        isSmallTalk: true
        target: Co připomíná ten tankový pás u vchodu?
        english: What does the tank track by the entrance commemorate?
        responses:
          - target: Oběti srpna šedesát osm.
            meaning: The victims of August sixty-eight.
          - target: Lidi zabité při okupaci.
            meaning: People killed in the invasion.
  zoo:
    name: Zoo Liberec
    englishName: Liberec Zoo
    kind: Zoo
    scenario: attraction
    position: [50.7775, 15.081]
    matchRadiusM: 300
    note: >-
      This old zoo became famous for white tigers but now concentrates on endangered species, so ask at the gate if one animal is your
      reason for coming. Look for “komentované krmení”, feeding with a talk, on the day’s programme. The paths are hilly for a pushchair.
    phrases:
      when-sea-lion-training:
        answerInput: time
        target: Kdy je cvičení lachtanů?
        english: When is the sea lion training?
        responses:
          - target: Dopoledne a odpoledne.
            meaning: Morning and afternoon.
          - target: Časy visí u bazénu.
            meaning: The times are up by the pool.
      still-keep-white-tigers:
        target: Chováte ještě bílé tygry?
        english: Do you still keep white tigers?
        responses:
          - target: Jejich chov postupně končí.
            meaning: We’re phasing them out.
          - target: Zeptejte se v pavilonu šelem.
            meaning: Ask at the carnivore house.
      where-find-takins:
        target: Kde najdu takiny?
        english: Where will I find the takins?
        responses:
          - target: V horní části.
            meaning: In the upper part.
          - target: Na skalách, jsou zlatí.
            meaning: On the rocks. They’re golden.
      tram-run-from-zoo:
        target: Jede od zoo tramvaj až pod Ještěd?
        english: Does a tram run from the zoo to the foot of Ještěd?
        responses:
          - target: Ano, trojka.
            meaning: Yes, number three.
          - target: Ano, až na konečnou.
            meaning: Yes, all the way to the terminus.
  botanical-garden:
    name: Botanická zahrada Liberec
    englishName: Liberec Botanical Garden
    kind: Garden
    scenario: attraction
    position: [50.7783, 15.0735]
    matchRadiusM: 270
    note: >-
      A cluster of crystal-shaped glasshouses makes this a good wet-weather visit. Leave your coat, as the tropical rooms are hot.
    phrases:
      which-glasshouse-has-carnivorous:
        target: Ve kterém skleníku jsou masožravky?
        english: Which glasshouse has the carnivorous plants?
        responses:
          - target: Hned v jednom z prvních.
            meaning: One of the very first.
          - target: Ve vitrínách, nesahejte na ně.
            meaning: In the cases. Don’t touch them.
      giant-water-lily-flower:
        target: Kvete teď viktorie královská?
        english: Is the giant water lily in flower?
        responses:
          - target: Kvete v létě, a jen v noci.
            meaning: It flowers in summer, and only at night.
          - target: Teď uvidíte jen listy.
            meaning: You’ll only see the leaves now.
      aquariums-among-glasshouses:
        target: Jsou tu mezi skleníky i akvária?
        english: Are there aquariums among the glasshouses?
        responses:
          - target: Ano, ve vodním pavilonu.
            meaning: Yes, in the water pavilion.
          - target: Ano, trasa vede kolem nich.
            meaning: Yes, the route passes them.
      how-old-camellias:
        isSmallTalk: true
        target: Jak staré jsou vaše kamélie?
        english: How old are your camellias?
        responses:
          - target: Některé přes dvě stě let.
            meaning: Some are over two hundred years old.
          - target: Hodně staré, a pořád kvetou.
            meaning: Very old, and they still flower.
  iqlandia:
    name: iQLANDIA
    kind: Science Centre
    scenario: attraction
    position: [50.7605, 15.053]
    matchRadiusM: 70
    note: >-
      This science centre suits school-age children and adults; for younger ones, ask about iQPARK across the street. Choose a planetarium
      show when you buy your ticket, and ask whether it can be heard “anglicky”, in English.
    phrases:
      park-opposite-better-pre:
        target: Je pro předškoláky lepší to dětské centrum naproti?
        english: Is the children’s centre opposite better for pre-schoolers?
        responses:
          - target: Ano, je dělané přímo pro ně.
            meaning: Yes, it’s made for them.
          - target: Ano, ale má vlastní vstupné.
            meaning: Yes, but it has its own ticket.
      robot-speak-english-too:
        target: Mluví ten robot i anglicky?
        english: Does the robot speak English too?
        responses:
          - target: Ano, přepněte si jazyk.
            meaning: Yes, switch the language.
          - target: Ano, a taky zpívá.
            meaning: Yes, and it sings.
      where-cosmonaut-training:
        target: Kde je výcvik pro kosmonauty?
        english: Where is the cosmonaut training?
        responses:
          - target: V expozici o vesmíru.
            meaning: In the space exhibition.
          - target: Ten trenažér běží jen s obsluhou.
            meaning: The simulator only runs with an attendant.
      when-fire-tornado-lit:
        answerInput: time
        target: Kdy se zapaluje ohnivé tornádo?
        english: When is the fire tornado lit?
        responses:
          - target: Několikrát denně.
            meaning: Several times a day.
          - target: Ohlásíme to rozhlasem.
            meaning: We’ll announce it.
  north-bohemian-museum:
    name: Severočeské muzeum
    englishName: North Bohemian Museum
    scenario: museum
    position: [50.7747, 15.0686]
    matchRadiusM: 55
    note: >-
      The museum is strong in the region’s glass, jewellery and textiles. Ask at the desk about the “věž”, its tower, before you pay. The
      mechanical instruments are played only by staff, so ask for an “ukázka”, a demonstration.
    phrases:
      where-jablonec-costume-jewellery:
        target: Kde je jablonecká bižuterie?
        english: Where is the Jablonec costume jewellery?
        responses:
          - target: U skla a šperků.
            meaning: With the glass and jewellery.
          - target: Víc jí mají v Jablonci.
            meaning: They have more in Jablonec.
      play-orchestrion:
        target: Zahrajete nám na orchestrion?
        english: Would you play the orchestrion for us?
        responses:
          - target: Ano, při ukázce.
            meaning: Yes, during the demonstration.
          - target: Dnes tu kolega není.
            meaning: My colleague isn’t here today.
      glass-ladder-tower:
        target: Je ve věži ten skleněný žebřík?
        english: Is the glass ladder in the tower?
        responses:
          - target: Ano, uvidíte ho cestou nahoru.
            meaning: Yes, you’ll see it on the way up.
          - target: Ano, věž je na zvláštní lístek.
            meaning: Yes, the tower needs a separate ticket.
      anything-liebieg-mill-owners:
        target: Máte něco o rodině Liebiegů?
        english: Is there anything on the Liebieg family?
        responses:
          - target: Ano, v dějinách města.
            meaning: Yes, in the town history section.
          - target: Jejich vily stojí kousek odsud.
            meaning: Their villas are near here.
  regional-gallery:
    name: Oblastní galerie Liberec
    englishName: Liberec Regional Gallery
    scenario: museum
    position: [50.7736, 15.0686]
    matchRadiusM: 50
    note: >-
      Ask for “Lázně”, as locals call this gallery in the former municipal baths. Leave bulky bags before you go round, and begin in the old
      pool hall. For the French landscapes, ask for the Liebieg collection.
    phrases:
      where-liebieg-collection-hang:
        target: Kde visí Liebiegova sbírka?
        english: Where does the Liebieg collection hang?
        responses:
          - target: Ve stálé expozici nahoře.
            meaning: In the permanent display upstairs.
          - target: Teď je vystavená jen část.
            meaning: Only part is on show now.
      paintings-by-boudin:
        target: Máte tu obrazy od Boudina?
        english: Do you have paintings by Boudin?
        responses:
          - target: Ano, celý soubor.
            meaning: Yes, a whole group.
          - target: Ano, u francouzských krajin.
            meaning: Yes, with the French landscapes.
      show-german-painters-from:
        target: Vystavujete německé malíře z Čech?
        english: Do you show German painters from Bohemia?
        responses:
          - target: Ano, na ty se zaměřujeme.
            meaning: Yes, we specialise in them.
          - target: Ano, máme o nich i knihu.
            meaning: Yes, and we have a book on them.
      where-was-swimming-pool:
        isSmallTalk: true
        target: Kde býval plavecký bazén?
        english: Where was the swimming pool?
        responses:
          - target: V hlavní hale.
            meaning: In the main hall.
          - target: Přímo pod vámi.
            meaning: Right beneath you.
  babylon:
    name: Centrum Babylon
    kind: Water Park
    scenario: attraction
    position: [50.7595, 15.052]
    matchRadiusM: 90
    note: >-
      A former textile mill holds a water park, an indoor funfair and a hotel. It is a maze, so agree a meeting point with children.
    phrases:
      which-way-through-babylon:
        target: Kudy se jde do akvaparku?
        english: Which way to the water park?
        responses:
          - target: Touhle chodbou podle šipek.
            meaning: Along this corridor, following the arrows.
          - target: O patro výš.
            meaning: One floor up.
      water-slides-included-hotel:
        target: Mají hoteloví hosté tobogány v ceně?
        english: Are the water slides included for hotel guests?
        responses:
          - target: Ano, s náramkem.
            meaning: Yes, with the wristband.
          - target: Záleží na vašem balíčku.
            meaning: It depends on your package.
      when-laser-show-pool:
        answerInput: time
        target: Kdy je u bazénu laserová show?
        english: When is the laser show at the pool?
        responses:
          - target: Večer, ohlásíme ji.
            meaning: In the evening. We’ll announce it.
          - target: Dnes není.
            meaning: There isn’t one today.
      funfair-all-indoors:
        target: Je lunapark celý pod střechou?
        english: Is the funfair all indoors?
        responses:
          - target: Ano, déšť nevadí.
            meaning: Yes, rain doesn’t matter.
          - target: Ano, je ve stejné budově.
            meaning: Yes, it’s in the same building.
  station:
    name: Liberec
    scenario: train_station
    position: [50.7615, 15.046]
    matchRadiusM: 180
    note: >-
      Local lines run from here into the Jizera Mountains and across to Germany. Ask for “Žitava” if you want Zittau, and carry your
      passport. For Prague, most people walk to the “autobusové nádraží” and take the coach.
    phrases:
      zittau-train-go-through:
        target: Jede vlak do Žitavy přes Polsko?
        english: Does the Zittau train go through Poland?
        responses:
          - target: Ano, kousek, ale nestaví tam.
            meaning: Yes, briefly, but it doesn’t stop there.
          - target: Ano, mějte u sebe pas.
            meaning: Yes, carry your passport.
      take-skis-harrachov-train:
        target: Můžu vzít lyže do vlaku na Harrachov?
        english: Can I take skis on the Harrachov train?
        responses:
          - target: Ano, zdarma.
            meaning: Yes, free of charge.
          - target: Ano, možná přestoupíte v Tanvaldu.
            meaning: Yes. You may have to change at Tanvald.
      where-coaches-prague-cerny:
        target: Odkud jedou autobusy na Černý Most?
        english: Where do coaches to Prague’s Černý Most leave from?
        responses:
          - target: Z autobusového nádraží vedle.
            meaning: From the bus station nearby.
          - target: Ukážu vám to, je to kousek.
            meaning: I’ll show you. It’s close.
      which-direction-tram-jested:
        target: Kterým směrem jede tramvaj k Ještědu?
        english: Which direction is the tram for Ještěd?
        responses:
          - target: Na Horní Hanychov.
            meaning: Towards Horní Hanychov.
          - target: Do kopce, ne do centra.
            meaning: Uphill, away from the centre.
