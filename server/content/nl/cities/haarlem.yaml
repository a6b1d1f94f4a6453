name: Haarlem
countryCode: NL
position: [52.3813, 4.636]
radiusKm: 11
venues:
  frans-hals-museum:
    name: Frans Hals Museum
    scenario: museum
    position: [52.3766, 4.6336]
    note: >-
      The rooms of this old almshouse run in a loop round the courtyard. Ask for the “schuttersstukken”, Hals’s great civic guard portraits,
      and stand well back to see them whole. Coats and large bags stay in the cloakroom.
    phrases:
      where-hals-civic:
        target: Waar hangen de schuttersstukken van Hals?
        english: Where are Hals’s civic guard portraits?
        responses:
          - target: Samen in de grote zaal.
            meaning: Together in the great hall.
          - target: Loop de gang helemaal uit.
            meaning: Go right to the end of the corridor.
      work-judith-leyster:
        target: Heeft u werk van Judith Leyster?
        english: Do you have work by Judith Leyster?
        responses:
          - target: Ja, een paar zalen terug.
            meaning: Yes, a few rooms back.
          - target: Ja, zij kwam ook uit Haarlem.
            meaning: Yes, she was from Haarlem too.
      hals-himself-painting:
        isSmallTalk: true
        target: Staat Hals zelf op dit schilderij?
        english: Is Hals himself in this painting?
        responses:
          - target: Ja, linksboven, achteraan.
            meaning: Yes, top left, at the back.
          - target: Nee, op dat ernaast.
            meaning: No, in the one next to it.
      those-regentesses-run:
        isSmallTalk: true
        target: Bestuurden die regentessen dit huis?
        english: Did those regentesses run this house?
        responses:
          - target: Ja, het oudemannenhuis.
            meaning: Yes, the old men’s home.
          - target: Ja, Hals schilderde ze toen hij al oud was.
            meaning: Yes, Hals painted them in his old age.
  teylers-museum:
    name: Teylers Museum
    scenario: museum
    position: [52.3804, 4.6403]
    note: >-
      The country’s oldest museum keeps its original cases, so do not lean on the glass. Take the audio guide, as many labels are antique
      and handwritten. Ask for the “Ovale Zaal”, and go early in winter because several rooms rely on daylight.
    phrases:
      english-labels:
        target: Is er Engelse uitleg bij de oude vitrines?
        english: Is there an English explanation for the old cases?
        responses:
          - target: Ja, via de audiotour.
            meaning: Yes, on the audio guide.
          - target: Niet op de kaartjes, die zijn nog origineel.
            meaning: Not on the labels; they’re still the originals.
      go-gallery-oval:
        target: Mag ik op de galerij van de Ovale Zaal?
        english: May I go on the gallery of the Oval Room?
        responses:
          - target: Nee, die is te kwetsbaar.
            meaning: No, it’s too fragile.
          - target: Nee, maar vanaf hier ziet u alles goed.
            meaning: No, but you can see it all well from here.
      michelangelo-drawings-view:
        target: Zijn de tekeningen van Michelangelo te zien?
        english: Are the Michelangelo drawings on view?
        responses:
          - target: Meestal alleen kopieën.
            meaning: Usually only copies.
          - target: Alleen bij een tentoonstelling.
            meaning: Only during an exhibition.
      where-tip-mont:
        target: Waar ligt het topje van de Mont Blanc?
        english: Where’s the tip of Mont Blanc?
        responses:
          - target: In de middelste vitrine.
            meaning: In the middle case.
          - target: Daar, het is maar een steentje.
            meaning: There; it’s only a small stone.
      great-electrostatic-generator:
        isSmallTalk: true
        target: Werkt de grote elektriseermachine nog?
        english: Does the great electrostatic generator still work?
        responses:
          - target: We zetten hem niet meer aan.
            meaning: We no longer switch it on.
          - target: Deze niet, maar er is een replica die het doet.
            meaning: Not this one, but there’s a replica that works.
  grote-of-sint-bavokerk:
    name: Grote of Sint-Bavokerk
    englishName: St Bavo’s Church
    kind: Church
    scenario: place_of_worship
    position: [52.381, 4.6373]
    note: >-
      Ask for “de Grote Kerk” or “de oude Bavo”, since the Catholic cathedral has the same saint. The visitors’ door is among the little
      shops built against the wall. During a recital on the Müller organ, stay seated until the piece ends.
    phrases:
      organ-recital-week:
        target: Is er deze week een orgelconcert?
        english: Is there an organ recital this week?
        responses:
          - target: Ja, dinsdagavond.
            meaning: Yes, on Tuesday evening.
          - target: Het seizoen begint in mei.
            meaning: The season starts in May.
      where-frans-hals:
        target: Waar ligt Frans Hals begraven?
        english: Where is Frans Hals buried?
        responses:
          - target: In het koor.
            meaning: In the choir.
          - target: Achter het koperen hek.
            meaning: Behind the brass screen.
      mozart-play-organ:
        isSmallTalk: true
        target: Heeft Mozart op dit orgel gespeeld?
        english: Did Mozart play this organ?
        responses:
          - target: Ja, toen hij tien was.
            meaning: Yes, when he was ten.
          - target: Ja, en Händel ook.
            meaning: Yes, and so did Handel.
      why-little-ships:
        isSmallTalk: true
        target: Waarom hangen daar scheepjes?
        english: Why are there little ships hanging there?
        responses:
          - target: Die zijn van het schippersgilde.
            meaning: They’re from the skippers’ guild.
          - target: Ze herinneren aan een kruistocht.
            meaning: They recall a crusade.
  corrie-ten-boomhuis:
    name: Corrie ten Boomhuis
    englishName: Corrie ten Boom House
    kind: Historic House
    scenario: museum
    position: [52.3823, 4.6353]
    note: >-
      The Ten Boom family hid Jews above their watch shop during the war. Reserve a tour in English and wait at the side door in the alley
      until the guide opens it. The story is told from the family’s Christian viewpoint; ask before taking photographs.
    phrases:
      next-group-english:
        target: Is de volgende rondleiding in het Engels?
        english: Is the next tour in English?
        responses:
          - target: Ja, heeft u zich aangemeld?
            meaning: Yes, have you registered?
          - target: Nee, die daarna.
            meaning: No, the one after.
      stand-hiding-place:
        target: Mag ik in de schuilplaats staan?
        english: May I stand in the hiding place?
        responses:
          - target: Ja, één voor één.
            meaning: Yes, one at a time.
          - target: Ja, via de kast.
            meaning: Yes, through the cupboard.
      wait-door-alley:
        target: Moeten we bij de deur in het steegje wachten?
        english: Do we wait at the door in the alley?
        responses:
          - target: Ja, de gids doet open.
            meaning: Yes, the guide will let you in.
          - target: Ja, niet in de winkel.
            meaning: Yes, not in the shop.
      were-people-hiding:
        isSmallTalk: true
        target: Zijn de onderduikers ontdekt?
        english: Were the people in hiding discovered?
        responses:
          - target: Nee, ze zijn ontkomen.
            meaning: No, they got away.
          - target: Nee, maar de familie werd opgepakt.
            meaning: No, but the family was arrested.
  molen-de-adriaan:
    name: Molen De Adriaan
    englishName: De Adriaan Windmill
    kind: Windmill
    scenario: attraction
    position: [52.3838, 4.6427]
    note: >-
      Volunteers lead you through this rebuilt windmill on the Spaarne, so ask at the desk when the next English tour starts. Come down the
      steep ladders backwards. On the “stelling”, the outdoor stage, stay with the guide and away from the sails.
    phrases:
      next-english-tour:
        target: Wanneer begint de volgende rondleiding door de molen?
        english: When does the next tour of the mill start?
        responses:
          - target: Over tien minuten, wilt u het in het Engels?
            meaning: In ten minutes. Would you like it in English?
          - target: De laatste groep is net naar boven.
            meaning: The last group has just gone up.
      stand-mill-outdoor:
        target: Mogen we op de stelling staan?
        english: May we stand on the mill’s outdoor stage?
        responses:
          - target: Ja, blijf achter de ketting.
            meaning: Yes, stay behind the chain.
          - target: Samen met de gids.
            meaning: Together with the guide.
      when-old-mill:
        isSmallTalk: true
        target: Wanneer is de oude molen afgebrand?
        english: When did the old mill burn down?
        responses:
          - target: In de jaren dertig.
            meaning: In the thirties.
          - target: In negentien tweeëndertig.
            meaning: In 1932.
      what-used-ground:
        isSmallTalk: true
        target: Wat werd hier vroeger gemalen?
        english: What used to be ground here?
        responses:
          - target: Tufsteen, tabak en graan.
            meaning: Tuff, tobacco and grain.
          - target: Van alles, zelfs snuif.
            meaning: All sorts, even snuff.
      what-position-sails:
        isSmallTalk: true
        target: Wat betekent de stand van de wieken?
        english: What does the position of the sails mean?
        responses:
          - target: Als ze zo staan, is het feest.
            meaning: When they’re like that, it’s a celebration.
          - target: Dat de molen even stilstaat.
            meaning: That the mill has stopped for a short while.
  jopenkerk:
    name: Jopenkerk
    kind: Brewery
    scenario: bar
    position: [52.3812, 4.6297]
    note: >-
      Jopen, said “YOH-puhn”, brews in a former church with the kettles behind the bar. The list is long, so tell the staff what you like or
      ask for a “proeverij” of small glasses. For a medieval Haarlem recipe, order the Koyt.
    phrases:
      mooie-nel-ipa:
        target: Een Mooie Nel, alstublieft.
        english: A Mooie Nel IPA, please.
        responses:
          - target: Die is flink bitter.
            meaning: That one’s properly bitter.
          - target: Een klein of groot glas?
            meaning: A small or large glass?
      which-beer-follows:
        target: Welk bier wordt volgens een middeleeuws recept gebrouwen?
        english: Which beer is brewed to a medieval recipe?
        responses:
          - target: De Koyt, met kruiden.
            meaning: The Koyt, with herbs.
          - target: Het hoppenbier is ook heel oud.
            meaning: The Hoppenbier is very old too.
      eat-upstairs-overlooking:
        target: Kunnen we boven eten met zicht op de ketels?
        english: Can we eat upstairs overlooking the kettles?
        responses:
          - target: Ja, als er een tafel is.
            meaning: Yes, if there’s a table.
          - target: Vanmiddag alleen beneden.
            meaning: Only downstairs this afternoon.
      what-jopen-exactly:
        isSmallTalk: true
        target: Wat is een jopen eigenlijk?
        english: What is a jopen, exactly?
        responses:
          - target: Een groot biervat.
            meaning: A large beer barrel.
          - target: Daar vervoerden ze het bier in.
            meaning: It’s what they shipped the beer in.
  station-haarlem:
    name: Station Haarlem
    localName: Haarlem
    scenario: train_station
    position: [52.3877, 4.6383]
    matchRadiusM: 180
    note: >-
      The platforms of this Art Nouveau station are upstairs, with the old wooden waiting rooms between them. For the beach ask for
      “Zandvoort”, and on hot days let people off before pushing on. Buses leave from the square on the centre side.
    phrases:
      where-train-zandvoort:
        target: Waar staat de trein naar Zandvoort?
        english: Where’s the train to Zandvoort?
        responses:
          - target: Aan het eind van dit perron.
            meaning: At the end of this platform.
          - target: Die is net vertrokken.
            meaning: It’s just left.
      see-old-waiting:
        target: Kan ik de oude wachtkamers bekijken?
        english: Can I see the old waiting rooms?
        responses:
          - target: Alleen van buiten.
            meaning: Only from outside.
          - target: Ja, ze zijn op het middenperron.
            meaning: Yes, they’re on the island platform.
      which-bus-goes:
        target: Welke bus gaat naar de bollenvelden?
        english: Which bus goes to the bulb fields?
        responses:
          - target: Die richting Lisse.
            meaning: The one towards Lisse.
          - target: Er bloeit nu nog niets.
            meaning: Nothing’s in flower yet.
      off-overveen-dunes:
        target: Moet ik voor de duinen in Overveen uitstappen?
        english: Do I get off at Overveen for the dunes?
        responses:
          - target: Ja, de eerste halte.
            meaning: Yes, the first stop.
          - target: Ja, vanaf daar kunt u lopen.
            meaning: Yes, you can walk from there.
  grote-markt:
    name: Grote Markt
    scenario: market
    position: [52.3814, 4.636]
    note: >-
      Food and flower stalls fill Haarlem’s main square on Saturdays, while Monday is mostly fabric and clothing. Ask for a “bos” of
      flowers, and say “een cadeautje” to have it wrapped as a gift. Café chairs round the edge are not for market food.
    phrases:
      these-flowers-bulb:
        target: Komen deze bloemen uit de Bollenstreek?
        english: Are these flowers from the bulb district?
        responses:
          - target: Ja, hier vlak onder Haarlem.
            meaning: Yes, just south of Haarlem.
          - target: Nee, van de veiling.
            meaning: No, from the auction.
      cheese-beemster:
        target: Heeft u kaas uit de Beemster?
        english: Do you have cheese from the Beemster?
        responses:
          - target: Ja, proef deze oude eens.
            meaning: Yes, taste this aged one.
          - target: Nee, wel uit een andere polder.
            meaning: No, but I have some from another polder.
      where-buy-haarlem:
        target: Waar koop ik Haarlemmer halletjes?
        english: Where can I buy Haarlem’s spiced halletjes biscuits?
        responses:
          - target: Bij de banketbakker.
            meaning: At the patisserie.
          - target: Niet op de markt, denk ik.
            meaning: Not on the market, I think.
      who-man-statue:
        isSmallTalk: true
        target: Wie stelt dat standbeeld voor?
        english: Who is that a statue of?
        responses:
          - target: Coster, onze boekdrukker.
            meaning: Coster, our printer.
          - target: Dat is Coster, wij noemen hem Loutje.
            meaning: That’s Coster; we call him Loutje.
  koepelkathedraal:
    name: Koepelkathedraal
    englishName: Cathedral of St Bavo
    kind: Cathedral
    scenario: place_of_worship
    position: [52.3765, 4.6222]
    note: >-
      Ask for “de nieuwe Bavo” or you will be sent to the church on the Grote Markt. Say at the desk whether you want the treasury or the
      towers as well. It is a working Catholic cathedral, so sightseeing waits until Mass is over.
    phrases:
      climb-up-towers:
        target: Kan ik de torens beklimmen?
        english: Can I climb the towers?
        responses:
          - target: Op bepaalde dagen.
            meaning: On certain days.
          - target: Ja, de ingang is achterin.
            meaning: Yes, the entrance is at the back.
      new-old-st:
        target: Is dit de nieuwe of de oude Bavo?
        english: Is this the new or the old St Bavo?
        responses:
          - target: De nieuwe, de katholieke.
            meaning: The new one, the Catholic one.
          - target: De oude staat op de Grote Markt.
            meaning: The old one’s on the Grote Markt.
      choir-school-singing:
        target: Zingt de koorschool zondag?
        english: Is the choir school singing on Sunday?
        responses:
          - target: Ja, in de hoogmis.
            meaning: Yes, at High Mass.
          - target: Niet in de vakantie.
            meaning: Not in the holidays.
      which-windows-jan:
        isSmallTalk: true
        target: Welke ramen zijn van Jan Dibbets?
        english: Which windows are by Jan Dibbets?
        responses:
          - target: De moderne in het schip.
            meaning: The modern ones in the nave.
          - target: Die met de heldere kleuren.
            meaning: The ones with the bright colours.
  museum-van-de-geest:
    name: Museum van de Geest
    englishName: Museum of the Mind
    scenario: museum
    position: [52.3903, 4.6378]
    note: >-
      Locals still call this museum of the mind “het Dolhuys”, after the old asylum. Much is told through headphones, so ask for English at
      the desk. The personal stories can be intense; staff will show you a quiet spot if you need a break.
    phrases:
      where-old-isolation:
        target: Waar zijn de oude dolcellen?
        english: Where are the old isolation cells?
        responses:
          - target: Halverwege de route.
            meaning: Halfway along the route.
          - target: Achter die zware deuren.
            meaning: Behind those heavy doors.
      low-stimulus-space:
        target: Is er een prikkelarme ruimte?
        english: Is there a low-stimulus space?
        responses:
          - target: De tuin is heel rustig.
            meaning: The garden’s very quiet.
          - target: Ik wijs u een stille plek.
            meaning: I’ll show you a quiet spot.
      people-leprosy-live:
        isSmallTalk: true
        target: Woonden hier eerst melaatsen?
        english: Did people with leprosy live here first?
        responses:
          - target: Ja, buiten de stadsmuur.
            meaning: Yes, outside the city wall.
          - target: Ja, ze werden hier gekeurd.
            meaning: Yes, they were examined here.
      patients-tell-their:
        isSmallTalk: true
        target: Vertellen patiënten hun eigen verhaal?
        english: Do patients tell their own stories?
        responses:
          - target: Ja, via de koptelefoon.
            meaning: Yes, through the headphones.
          - target: Ja, en hun familie ook.
            meaning: Yes, and their families too.
  verwey-museum-haarlem:
    name: Verwey Museum Haarlem
    scenario: museum
    position: [52.3772, 4.6342]
    note: >-
      The city’s history museum faces the Frans Hals Museum, so check which door your ticket is for. Say “vuhr-WEY” for the painter it is
      named after. Ask the volunteers which “hofjes”, the almshouse courtyards, you may visit nearby.
    phrases:
      kees-verwey-flower:
        target: Zijn de bloemstillevens van Kees Verwey te zien?
        english: Are Kees Verwey’s flower paintings on show?
        responses:
          - target: Een paar aquarellen.
            meaning: A few watercolours.
          - target: Nu hangen er vooral schilderijen van zijn atelier.
            meaning: At the moment it’s mainly paintings of his studio.
      route-round-almshouse:
        target: Heeft u een route langs de hofjes?
        english: Do you have a route round the almshouse courtyards?
        responses:
          - target: Ja, bij de kassa.
            meaning: Yes, at the desk.
          - target: Ja, maar veel hofjes zijn op zondag dicht.
            meaning: Yes, but many are shut on Sundays.
      who-was-kenau:
        isSmallTalk: true
        target: Wie was Kenau?
        english: Who was Kenau?
        responses:
          - target: Een heldin uit het beleg van Haarlem.
            meaning: A heroine of the siege of Haarlem.
          - target: Een houthandelaar die meevocht, zegt men.
            meaning: A timber merchant said to have fought.
      harlem-america-named:
        isSmallTalk: true
        target: Is Harlem in Amerika naar deze stad genoemd?
        english: Is Harlem in America named after this city?
        responses:
          - target: Ja, door de Nederlanders.
            meaning: Yes, by the Dutch.
          - target: Ja, het heette Nieuw Haarlem.
            meaning: Yes, it was called New Haarlem.
  van-der-pigge:
    name: Van der Pigge
    kind: Chemist
    scenario: pharmacy
    position: [52.3797, 4.6328]
    note: >-
      This old chemist refused to move, so a department store was built round it. You are served over the counter: name a herb or point to a
      jar of “drop”, liquorice, and give a weight. Take prescriptions to an “apotheek” instead.
    phrases:
      still-sell-haarlem:
        target: Verkoopt u nog Haarlemmerolie?
        english: Do you still sell Haarlem oil?
        responses:
          - target: Ja, in flesjes en capsules.
            meaning: Yes, in bottles and capsules.
          - target: Ja, maar lees eerst de bijsluiter.
            meaning: Yes, but read the leaflet first.
      mix-bag-liquorice:
        target: Kunt u een zakje drop voor me mengen?
        english: Can you mix a bag of liquorice for me?
        responses:
          - target: Zoet, zout of allebei?
            meaning: Sweet, salty or both?
          - target: Wijs de potten maar aan.
            meaning: Just point to the jars.
      why-gaping-head:
        isSmallTalk: true
        target: Waarom hangt er een gaper aan de gevel?
        english: Why is there a gaping head on the shopfront?
        responses:
          - target: Het oude teken van de drogist.
            meaning: It’s the old chemist’s sign.
          - target: Zo herkende je vroeger de drogist.
            meaning: That’s how you used to recognise a chemist’s.
      was-department-store:
        isSmallTalk: true
        target: Is het warenhuis om uw winkel heen gebouwd?
        english: Was the department store built around your shop?
        responses:
          - target: Ja, wij wilden niet weg.
            meaning: Yes, we wouldn’t leave.
          - target: Ja, dat ziet u buiten goed.
            meaning: Yes, you can see it clearly outside.
  proeflokaal-in-den-uiver:
    name: Proeflokaal In den Uiver
    scenario: brown_cafe
    position: [52.3812, 4.6378]
    note: >-
      This small pub is named after a famous KLM airliner, and locals just say “de Uiver”. Order at the bar, and ask for a “korenwijn” if
      you want a malty jenever. When musicians are playing, order between numbers.
    phrases:
      korenwijn-haarlem-beer:
        target: Een korenwijn en een Haarlems biertje, graag.
        english: A korenwijn and a Haarlem beer, please.
        responses:
          - target: Uit de vriezer of niet?
            meaning: From the freezer or not?
          - target: Goede combinatie.
            meaning: Good combination.
      jazz-week:
        target: Is er deze week jazz?
        english: Is there jazz this week?
        responses:
          - target: Het programma hangt voor het raam.
            meaning: The programme’s in the window.
          - target: Ja, kom vroeg, het is klein.
            meaning: Yes; come early, it’s small.
      what-was-uiver:
        isSmallTalk: true
        target: Wat was de Uiver?
        english: What was the Uiver?
        responses:
          - target: Een vliegtuig uit de jaren dertig.
            meaning: A plane from the thirties.
          - target: Het vliegtuig van de race naar Melbourne.
            meaning: The plane from the race to Melbourne.
      use-fish-shop:
        isSmallTalk: true
        target: Was dit vroeger een viswinkel?
        english: Did this use to be a fish shop?
        responses:
          - target: Ja, kijk naar de tegels.
            meaning: Yes, look at the tiles.
          - target: Ja, lang voor mijn tijd.
            meaning: Yes, long before my time.
  bloemendaal-aan-zee:
    name: Bloemendaal aan Zee
    scenario: beach
    position: [52.4045, 4.544]
    matchRadiusM: 600
    note: >-
      Haarlem’s nearest beach lies beyond the national park and is lined with seasonal clubs. The single road jams on hot days, so cycle if
      you can.
    phrases:
      when-last-bus:
        target: Wanneer gaat de laatste bus naar Haarlem?
        english: When’s the last bus to Haarlem?
        responses:
          - target: Dat hangt van het seizoen af.
            meaning: That depends on the season.
          - target: Vanuit Zandvoort rijdt de trein langer.
            meaning: The train from Zandvoort runs later.
      which-beach-club:
        target: Bij welke strandtent is het feest?
        english: Which beach club is the party at?
        responses:
          - target: Verder naar het zuiden.
            meaning: Further south.
          - target: Vandaag is er niets.
            meaning: There’s nothing on today.
      walk-along-beach:
        target: Kan ik over het strand naar Zandvoort lopen?
        english: Can I walk along the beach to Zandvoort?
        responses:
          - target: Ja, in drie kwartier.
            meaning: Yes, in three quarters of an hour.
          - target: Ja, met de zee aan uw rechterhand.
            meaning: Yes, keep the sea on your right.
      quieter-parnassia:
        target: Is het rustiger bij Parnassia?
        english: Is it quieter at Parnassia?
        responses:
          - target: Veel rustiger, daar is geen muziek.
            meaning: Much quieter; there’s no music there.
          - target: Ja, een stuk naar het noorden.
            meaning: Yes, some way to the north.
