name: The Hague
localName: Den Haag
countryCode: NL
position: [52.0787, 4.31]
radiusKm: 12
venues:
  mauritshuis:
    name: Mauritshuis
    scenario: museum
    position: [52.0804, 4.3143]
    note: >-
      You enter this small palace by stairs or a lift down from the forecourt. Book a time, and give others a turn in front of the Vermeers.
    phrases:
      where-girl-pearl:
        target: Waar hangt het Meisje met de parel?
        english: Where’s the Girl with a Pearl Earring?
        responses:
          - target: Op de bovenste verdieping.
            meaning: On the top floor.
          - target: Tegenover het Gezicht op Delft.
            meaning: Opposite the View of Delft.
      goldfinch-home:
        target: Is het Puttertje vandaag te zien?
        english: Is The Goldfinch on view today?
        responses:
          - target: Ja, het is kleiner dan u denkt.
            meaning: Yes, it’s smaller than you think.
          - target: Ja, u liep er net langs.
            meaning: Yes, you just walked past it.
      come-rembrandt-anatomy:
        target: Ik kom voor de Anatomische les van Rembrandt.
        english: I’ve come for Rembrandt’s Anatomy Lesson.
        responses:
          - target: Dan moet u naar boven.
            meaning: Then you need to go upstairs.
          - target: Die hangt boven, bij de andere Rembrandts.
            meaning: It’s upstairs, with the other Rembrandts.
      quiet-time:
        target: Wanneer is het het rustigst bij het Meisje met de parel?
        english: When is it quietest at the Girl with a Pearl Earring?
        responses:
          - target: Meteen na opening, loop dan direct naar boven.
            meaning: Right after opening; go straight upstairs.
          - target: Aan het eind van de middag.
            meaning: Late in the afternoon.
      how-big-potter:
        isSmallTalk: true
        target: Hoe groot is de Stier van Potter?
        english: How big is Potter’s Bull?
        responses:
          - target: Bijna levensgroot.
            meaning: Almost life-size.
          - target: Hij vult een hele wand.
            meaning: It fills a whole wall.
  kunstmuseum-den-haag:
    name: Kunstmuseum Den Haag
    scenario: museum
    position: [52.0897, 4.2806]
    matchRadiusM: 120
    note: >-
      Many locals still say “Gemeentemuseum” for Berlage’s yellow-brick building. It is easy to get lost, so take a plan and ask for
      “Mondriaan”, with a long last syllable. Attendants are used to pointing the way back to the “Tuinzaal” café.
    phrases:
      where-victory-boogie:
        target: Waar hangt de Victory Boogie Woogie?
        english: Where’s Victory Boogie Woogie?
        responses:
          - target: In de laatste zaal van Mondriaan.
            meaning: In the last Mondrian room.
          - target: Zoek het doek dat op zijn punt staat.
            meaning: Look for the canvas standing on its corner.
      mondrian-early-trees:
        target: Zijn de vroege bomen van Mondriaan te zien?
        english: Are Mondrian’s early trees on show?
        responses:
          - target: De rode hangt er.
            meaning: The red one’s up.
          - target: Een paar zijn uitgeleend.
            meaning: A few are on loan.
      lost-where-garden:
        target: Ik ben verdwaald, waar is de Tuinzaal?
        english: I’m lost. Where’s the Garden Hall?
        responses:
          - target: In het midden van het gebouw.
            meaning: In the middle of the building.
          - target: Dat overkomt iedereen, loopt u maar mee.
            meaning: It happens to everyone; come with me.
      berlage-last-building:
        isSmallTalk: true
        target: Is dit het laatste gebouw van Berlage?
        english: Is this Berlage’s last building?
        responses:
          - target: Ja, hij heeft de opening niet meer meegemaakt.
            meaning: Yes, he didn’t live to see it open.
          - target: Ja, let op het daglicht.
            meaning: Yes, notice the daylight.
  panorama-mesdag:
    name: Panorama Mesdag
    scenario: museum
    position: [52.0851, 4.3031]
    note: >-
      Follow the dark passage and climb the stair into the middle of a painting of Scheveningen in 1881. Ask the attendant about commentary
      in English. The sand is real but part of the illusion, so stay behind the rail and use no flash.
    phrases:
      platform-access:
        target: Kan ik zonder trap op het platform komen?
        english: Can I get on to the platform without using stairs?
        responses:
          - target: Ja, een collega helpt u met de lift.
            meaning: Yes, a colleague will help you with the lift.
          - target: Momentje, ik vraag of de lift vrij is.
            meaning: One moment, I’ll ask whether the lift is free.
      where-mesdag-wife:
        target: Waar zit de vrouw van Mesdag te schilderen?
        english: Where is Mesdag’s wife sitting painting?
        responses:
          - target: Onder de witte parasol.
            meaning: Under the white parasol.
          - target: Op het strand, tussen de boten.
            meaning: On the beach, among the boats.
      sand-front-canvas:
        isSmallTalk: true
        target: Is het zand voor het doek echt?
        english: Is the sand in front of the canvas real?
        responses:
          - target: Ja, echt duinzand.
            meaning: Yes, real dune sand.
          - target: Ja, maar niet aanraken.
            meaning: Yes, but don’t touch.
      how-far-canvas:
        isSmallTalk: true
        target: Hoe ver staan we van het doek?
        english: How far are we from the canvas?
        responses:
          - target: Zo’n veertien meter.
            meaning: About fourteen metres.
          - target: Dichterbij dan het lijkt.
            meaning: Closer than it seems.
      how-long-he:
        isSmallTalk: true
        target: Hoe lang heeft Mesdag eraan gewerkt?
        english: How long did Mesdag work on it?
        responses:
          - target: Maar vier maanden.
            meaning: Only four months.
          - target: Kort, hij had hulp.
            meaning: Not long; he had help.
  madurodam:
    name: Madurodam
    kind: Miniature Park
    scenario: attraction
    position: [52.0995, 4.2975]
    matchRadiusM: 170
    note: >-
      This miniature Netherlands is mostly outdoors, so dress for the weather. Children can work the locks and cranes, but must stay off the
      models.
    phrases:
      where-miniature-schiphol:
        target: Waar is het kleine Schiphol?
        english: Where’s the miniature Schiphol?
        responses:
          - target: Volg het treintje maar.
            meaning: Just follow the little train.
          - target: Aan de rand van het park.
            meaning: At the edge of the park.
      children-work-lock:
        target: Mogen de kinderen de sluis bedienen?
        english: May the children work the lock?
        responses:
          - target: Ja, draai maar aan het wiel.
            meaning: Yes, just turn the wheel.
          - target: Ja, maar ze worden wel nat.
            meaning: Yes, but they’ll get wet.
      what-scale-everything:
        isSmallTalk: true
        target: Op welke schaal is alles gebouwd?
        english: What scale is everything built to?
        responses:
          - target: Eén op vijfentwintig.
            meaning: One to twenty-five.
          - target: Vijfentwintig keer zo klein.
            meaning: Twenty-five times smaller.
      who-was-george:
        isSmallTalk: true
        target: Wie was George Maduro?
        english: Who was George Maduro?
        responses:
          - target: Een oorlogsheld uit Curaçao.
            meaning: A war hero from Curaçao.
          - target: Een verzetsheld, het park is ter ere van hem gebouwd.
            meaning: A resistance hero; the park was built in his honour.
  vredespaleis:
    name: Vredespaleis
    englishName: Peace Palace
    kind: Palace
    scenario: museum
    position: [52.0866, 4.2956]
    matchRadiusM: 150
    note: >-
      The Peace Palace is a working international court. Most people see only the visitor centre at the gate; tours need advance booking and
      a passport.
    phrases:
      go-beyond-visitor:
        target: Kan ik ook het paleis zelf bezoeken?
        english: Can I visit the palace itself too?
        responses:
          - target: Alleen met een geboekte rondleiding.
            meaning: Only on a booked tour.
          - target: Nee, vandaag zijn er zittingen.
            meaning: No, there are hearings today.
      attend-court-hearing:
        target: Mag ik een zitting van het hof bijwonen?
        english: May I attend a court hearing?
        responses:
          - target: Soms, kijk op hun website.
            meaning: Sometimes; check their website.
          - target: Deze week zijn er geen zittingen.
            meaning: There are no hearings this week.
      where-peace-flame:
        target: Waar brandt de vredesvlam?
        english: Where does the peace flame burn?
        responses:
          - target: Buiten, naast het hek.
            meaning: Outside, next to the gate.
          - target: Bij de kring van stenen.
            meaning: By the circle of stones.
      carnegie-pay-palace:
        isSmallTalk: true
        target: Heeft Carnegie dit paleis betaald?
        english: Did Carnegie pay for this palace?
        responses:
          - target: Ja, de bouw.
            meaning: Yes, for the building.
          - target: Ja, en landen gaven geschenken.
            meaning: Yes, and countries gave gifts.
  rijksmuseum-de-gevangenpoort:
    name: Rijksmuseum de Gevangenpoort
    englishName: Prison Gate Museum
    scenario: museum
    position: [52.0797, 4.3103]
    note: >-
      This medieval gate was the prison of the Court of Holland. Ask at the desk whether there is a tour in English, and mind the low doors.
      With young children, ask how to skip the “pijnkelder”, the torture cellar.
    phrases:
      what-age-torture:
        target: Vanaf welke leeftijd is de pijnkelder geschikt?
        english: From what age is the torture cellar suitable?
        responses:
          - target: Vanaf een jaar of acht.
            meaning: From about eight.
          - target: Dat verschilt per kind, u kunt hem ook overslaan.
            meaning: It depends on the child; you can also skip it.
      where-prince-william:
        target: Waar is de galerij van prins Willem?
        english: Where’s Prince William’s Gallery?
        responses:
          - target: Direct hiernaast.
            meaning: Right next door.
          - target: Hiernaast, maar daar heeft u een apart kaartje voor nodig.
            meaning: Next door, but you need a separate ticket.
      which-cell-was:
        isSmallTalk: true
        target: In welke cel zat Cornelis de Witt?
        english: Which cell was Cornelis de Witt held in?
        responses:
          - target: In de Ridderkamer.
            meaning: In the Knight’s Chamber.
          - target: Boven, bij de rijke gevangenen.
            meaning: Upstairs, with the rich prisoners.
      were-those-torture:
        isSmallTalk: true
        target: Zijn die martelwerktuigen echt gebruikt?
        english: Were those torture instruments really used?
        responses:
          - target: Sommige wel.
            meaning: Some were.
          - target: Ja, ze komen uit het hele land.
            meaning: Yes, they come from all over the country.
  louwman-museum:
    name: Louwman Museum
    scenario: museum
    position: [52.0999, 4.3503]
    matchRadiusM: 120
    note: >-
      Take the lift to the top floor of this large car collection and follow the route down through time. Most cars stand without barriers,
      so touch nothing and watch your bag and zips. Ask an attendant for the “Spykers”, the Dutch marque.
    phrases:
      where-james-bond:
        target: Waar staat de auto van James Bond?
        english: Where’s James Bond’s car?
        responses:
          - target: Bij de filmauto’s.
            meaning: With the film cars.
          - target: Een eind verder op de route.
            meaning: A good way further along the route.
      looking-car-shaped:
        target: Ik zoek de auto in de vorm van een zwaan.
        english: I’m looking for the car shaped like a swan.
        responses:
          - target: Die kunt u niet missen.
            meaning: You can’t miss it.
          - target: Verderop, met het kleine zwaantje ernaast.
            meaning: Further on, with the little swan next to it.
      dutch-spykers-too:
        target: Heeft u ook auto’s van Spyker?
        english: Do you have any Spyker cars?
        responses:
          - target: Een hele zaal vol.
            meaning: A whole room full.
          - target: Meer dan elk ander museum.
            meaning: More than any other museum.
      which-oldest-car:
        isSmallTalk: true
        target: Wat is hier de oudste auto?
        english: Which is the oldest car here?
        responses:
          - target: Die staat boven, aan het begin.
            meaning: It’s upstairs, at the start.
          - target: Die daar, uit de negentiende eeuw.
            meaning: That one, from the nineteenth century.
  de-pier:
    name: De Pier
    englishName: Scheveningen Pier
    kind: Pier
    scenario: beach
    position: [52.117, 4.2805]
    matchRadiusM: 250
    note: >-
      Scheveningen’s pier has an enclosed lower deck and an open upper one. Guard your chips from the gulls, and swim well away from the
      pillars.
    phrases:
      big-wheel-over:
        target: Draait het reuzenrad boven zee vandaag?
        english: Is the big wheel over the sea running today?
        responses:
          - target: Ja, er is geen rij.
            meaning: Yes, there’s no queue.
          - target: Niet bij deze windkracht.
            meaning: Not in wind this strong.
      cost-anything-walk:
        target: Kost het iets om de pier op te lopen?
        english: Does it cost anything to walk on the pier?
        responses:
          - target: Nee, alleen de attracties.
            meaning: No, only the rides.
          - target: Nee, loop maar naar binnen.
            meaning: No, just walk in.
      where-new-year:
        target: Waar begint de nieuwjaarsduik?
        english: Where does the New Year’s dip start?
        responses:
          - target: Hier op het strand.
            meaning: Here on the beach.
          - target: Zoek de oranje mutsen.
            meaning: Look for the orange hats.
      pronouncing-scheveningen-properly:
        isSmallTalk: true
        target: Spreek ik Scheveningen goed uit?
        english: Am I pronouncing Scheveningen properly?
        responses:
          - target: Bijna, meer uit de keel.
            meaning: Almost, more from the throat.
          - target: Beter dan de meesten!
            meaning: Better than most!
  grand-hotel-amrath-kurhaus:
    name: Grand Hotel Amrâth Kurhaus
    scenario: hotel
    position: [52.1132, 4.2818]
    matchRadiusM: 100
    note: >-
      This domed seaside hotel dates from the 1880s. Ask at reception before looking into the painted Kurzaal, which is often used for
      events.
    phrases:
      room-balcony-facing:
        target: Heeft mijn kamer een balkon met zeezicht?
        english: Does my room have a balcony with a sea view?
        responses:
          - target: Ja, op het westen.
            meaning: Yes, facing west.
          - target: Nee, wilt u ruilen tegen bijbetaling?
            meaning: No, would you like to pay to swap?
      see-kurzaal-ceiling:
        target: Mag ik het plafond van de Kurzaal zien?
        english: May I see the Kurzaal ceiling?
        responses:
          - target: Ja, de grote trap op.
            meaning: Yes, up the main staircase.
          - target: Er is nu een congres.
            meaning: There’s a conference on now.
      straight-promenade:
        target: Kan ik direct naar de boulevard?
        english: Can I get straight to the promenade?
        responses:
          - target: Ja, via het terras.
            meaning: Yes, across the terrace.
          - target: Die deur is nu op slot.
            meaning: That door’s locked now.
      rolling-stones-play:
        isSmallTalk: true
        target: Hebben de Rolling Stones hier gespeeld?
        english: Did the Rolling Stones play here?
        responses:
          - target: Ja, maar heel kort.
            meaning: Yes, but very briefly.
          - target: Ja, de stoelen vlogen door de zaal.
            meaning: Yes, the chairs flew across the hall.
  hotel-des-indes:
    name: Hotel Des Indes
    scenario: hotel
    position: [52.0838, 4.3133]
    note: >-
      This former town palace on the Lange Voorhout has long hosted diplomats and performers. Book for afternoon tea and dress neatly.
    phrases:
      serve-tea-under:
        target: Serveert u de thee onder de koepel?
        english: Do you serve tea under the dome?
        responses:
          - target: Ja, in de lounge.
            meaning: Yes, in the lounge.
          - target: Ja, met hoeveel personen komt u?
            meaning: Yes, how many of you are coming?
      room-overlook-lange:
        target: Kijkt de kamer uit op het Lange Voorhout?
        english: Does the room overlook the Lange Voorhout?
        responses:
          - target: Ja, op de lindebomen.
            meaning: Yes, on to the lime trees.
          - target: Nee, op de zijstraat.
            meaning: No, the side street.
      anna-pavlova-stay:
        isSmallTalk: true
        target: Heeft Anna Pavlova hier gelogeerd?
        english: Did Anna Pavlova stay here?
        responses:
          - target: Ja, ze is hier overleden.
            meaning: Yes, she died here.
          - target: Ja, er is een salon naar haar genoemd.
            meaning: Yes, a salon is named after her.
      king-pass-prince:
        isSmallTalk: true
        target: Komt de koning hier langs op Prinsjesdag?
        english: Does the King pass here on Prince’s Day?
        responses:
          - target: Meestal wel, in de koets.
            meaning: Usually, in the coach.
          - target: De route verschilt soms.
            meaning: The route sometimes varies.
  haagse-markt:
    name: Haagse Markt
    englishName: The Hague Market
    scenario: market
    position: [52.0645, 4.296]
    matchRadiusM: 280
    note: >-
      This huge fenced market serves the city’s Turkish, Moroccan and Surinamese neighbourhoods. Produce is sold by the “schaal”, a bowl:
      point, and hold your bag open. Carry coins, keep moving in the aisles, and ask before photographing anyone.
    phrases:
      which-row-fish:
        target: In welke rij staan de viskramen?
        english: Which row are the fish stalls in?
        responses:
          - target: Helemaal aan het eind, bij de groente.
            meaning: At the far end, by the vegetables.
          - target: Ga op de geur af.
            meaning: Follow the smell.
      price-whole-bowl:
        target: Is die prijs voor de hele schaal?
        english: Is that price for the whole bowl?
        responses:
          - target: Ja, alles voor twee euro.
            meaning: Yes, the lot for two euros.
          - target: Ja, neem er twee!
            meaning: Yes, take two!
      yard-long-beans:
        target: Heeft u kousenband en cassave?
        english: Do you have yard-long beans and cassava?
        responses:
          - target: Ja, vanochtend vers binnengekomen.
            meaning: Yes, fresh in this morning.
          - target: Nee, maar de overbuurman wel.
            meaning: No, but the stall opposite does.
      surinamese-bara-chicken:
        target: Een bara met kip, graag.
        english: A Surinamese bara with chicken, please.
        responses:
          - target: Met of zonder peper?
            meaning: With or without hot pepper?
          - target: Even wachten, ze zitten in de pan.
            meaning: Hang on, they’re in the pan.
  simonis-aan-de-haven:
    name: Simonis aan de Haven
    scenario: restaurant
    position: [52.1003, 4.2663]
    note: >-
      This big, informal fish restaurant stands by Scheveningen harbour. Order at the counter and wait for your number.
    phrases:
      new-season-herring:
        target: Is de Hollandse Nieuwe er al?
        english: Is the new season’s herring in yet?
        responses:
          - target: Ja, lekker vet dit jaar.
            meaning: Yes, nice and rich this year.
          - target: Die komt in juni.
            meaning: That comes in June.
      what-difference-between:
        target: Wat is het verschil tussen lekkerbek en kibbeling?
        english: What’s the difference between lekkerbek and kibbeling?
        responses:
          - target: Lekkerbek is een hele filet, kibbeling zijn stukjes.
            meaning: Lekkerbek is a whole fillet; kibbeling is pieces.
          - target: Alleen de vorm.
            meaning: Only the shape.
      small-soles-harbour:
        target: Komen de sliptongen uit deze haven?
        english: Are the small soles from this harbour?
        responses:
          - target: Ja, van de afslag.
            meaning: Yes, from the auction.
          - target: Vandaag uit een andere haven.
            meaning: From another harbour today.
      call-number-when:
        target: Roept u mijn nummer om als de vis klaar is?
        english: Will you call my number when the fish is ready?
        responses:
          - target: Ja, bewaar uw bon.
            meaning: Yes, keep your receipt.
          - target: U krijgt een pieper mee.
            meaning: You’ll get a buzzer.
  den-haag-centraal:
    name: Den Haag Centraal
    englishName: The Hague Central Station
    scenario: train_station
    position: [52.081, 4.3245]
    matchRadiusM: 200
    note: >-
      This is a terminus, and some through trains call only at Hollands Spoor, shown as “Den Haag HS”, so ask which station yours uses.
      Trams leave both upstairs and outside; give staff the line number. Tap out of the train before tapping into a tram.
    phrases:
      which-tram-goes:
        target: Welke tram gaat naar het strand van Scheveningen?
        english: Which tram goes to Scheveningen beach?
        responses:
          - target: Lijn negen, buiten.
            meaning: Line nine, outside.
          - target: Dezelfde als naar Madurodam.
            meaning: The same one as for Madurodam.
      train-leave-hollands:
        target: Vertrekt mijn trein van hier of van Hollands Spoor?
        english: Does my train leave from here or Hollands Spoor?
        responses:
          - target: Van Hollands Spoor, neem de tram.
            meaning: From Hollands Spoor; take the tram.
          - target: Hier, u heeft nog tijd.
            meaning: Here, you still have time.
      how-reach-trams:
        target: Hoe kom ik bij de trams boven de hal?
        english: How do I reach the trams above the hall?
        responses:
          - target: Met de roltrap in het midden.
            meaning: By the escalator in the middle.
          - target: Er is ook een glazen lift.
            meaning: There’s a glass lift too.
      walk-binnenhof:
        target: Kan ik naar het Binnenhof lopen?
        english: Can I walk to the Binnenhof?
        responses:
          - target: Ja, in tien minuten.
            meaning: Yes, in ten minutes.
          - target: Ja, u ziet het mooi vanaf de Hofvijver.
            meaning: Yes, there’s a good view from the Hofvijver.
  museum-beelden-aan-zee:
    name: Museum Beelden aan Zee
    scenario: museum
    position: [52.1106, 4.2778]
    note: >-
      The fairy-tale bronzes on the promenade are open to all, but the museum’s door is on the landward side of the dune. Ask for the
      “terrassen” to see sculpture against the sea. Indoors and on the terraces, ask before touching anything.
    phrases:
      entrance-dune:
        target: Zit de ingang in het duin?
        english: Is the entrance in the dune?
        responses:
          - target: Ja, aan de straatkant.
            meaning: Yes, on the street side.
          - target: Loop om het paviljoen heen.
            meaning: Walk round the pavilion.
      which-terrace-see:
        target: Vanaf welk terras zie je de zee?
        english: Which terrace can you see the sea from?
        responses:
          - target: Vanaf het hoogste.
            meaning: From the highest.
          - target: Ook binnen, in de zeezaal.
            meaning: Indoors too, in the sea room.
      touch-big-mask:
        target: Mag ik het grote masker aanraken?
        english: May I touch the big mask?
        responses:
          - target: Liever alleen kijken.
            meaning: Please just look.
          - target: Alleen tijdens een speciale rondleiding.
            meaning: Only on a special tour.
      fairy-tale-figures:
        isSmallTalk: true
        target: Horen de sprookjesbeelden buiten bij het museum?
        english: Do the fairy-tale figures outside belong to the museum?
        responses:
          - target: Ja, en ze zijn gratis.
            meaning: Yes, and they’re free.
          - target: Ja, ook de haringeter.
            meaning: Yes, the herring eater too.
  museon-omniversum:
    name: Museon-Omniversum
    scenario: museum
    position: [52.0888, 4.2808]
    note: >-
      This family science museum shares its name with a giant dome cinema nearby. Ask whether your ticket covers a film.
    phrases:
      dome-film-included:
        target: Zit de koepelfilm bij de prijs in?
        english: Is the dome film included in the price?
        responses:
          - target: Nee, die boekt u erbij.
            meaning: No, you add that on.
          - target: Met dit kaartje wel.
            meaning: With this ticket it is.
      hear-film-english:
        target: Kan ik de film in het Engels horen?
        english: Can I hear the film in English?
        responses:
          - target: Ja, met een koptelefoon.
            meaning: Yes, with headphones.
          - target: Niet bij deze voorstelling.
            meaning: Not at this showing.
      where-best-seat:
        target: Waar zit je het best onder de koepel?
        english: Where’s the best seat under the dome?
        responses:
          - target: Hoog in het midden.
            meaning: High up in the middle.
          - target: Aan de zijkant als u snel duizelig wordt.
            meaning: At the side if you get dizzy easily.
      fossils-children:
        target: Heeft u fossielen die kinderen kunnen bekijken?
        english: Do you have fossils that children can look at?
        responses:
          - target: Ja, boven in de grote zaal.
            meaning: Yes, upstairs in the main hall.
          - target: Ja, en in de winkel zijn ze ook te koop.
            meaning: Yes, and they’re on sale in the shop too.
