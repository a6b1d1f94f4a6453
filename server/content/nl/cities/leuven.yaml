name: Leuven
countryCode: BE
position: [50.8798, 4.7005]
radiusKm: 7
venues:
  sint-pieterskerk:
    name: Sint-Pieterskerk
    englishName: St Peter’s Church
    kind: Church
    scenario: place_of_worship
    position: [50.8796, 4.7012]
    note: >-
      Dieric Bouts’s Last Supper still hangs in the church it was painted for. Ask at the desk for “het Laatste Avondmaal” and about the
      digital tour. The ambulatory is for visitors, but wait until any service has finished.
    phrases:
      where-bouts-last:
        target: Waar hangt het Laatste Avondmaal van Bouts?
        english: Where’s Bouts’s Last Supper?
        responses:
          - target: In een kapel achter het koor.
            meaning: In a chapel behind the choir.
          - target: Langs rechts, in de kooromgang.
            meaning: Round to the right, in the ambulatory.
      where-chapel-proud:
        target: Waar is de kapel van Fiere Margriet?
        english: Where’s the chapel of Proud Margaret?
        responses:
          - target: Helemaal achteraan.
            meaning: Right at the back.
          - target: In de kooromgang, achter het altaar.
            meaning: In the ambulatory, behind the altar.
      digital-tour:
        target: Is de digitale rondleiding over Bouts er ook in het Engels?
        english: Is the digital tour about Bouts available in English too?
        responses:
          - target: Ja, ik stel de taal voor u in.
            meaning: Yes, I’ll set the language for you.
          - target: Ja, maar alle toestellen zijn nu in gebruik.
            meaning: Yes, but all the devices are in use just now.
      why-towers-so:
        isSmallTalk: true
        target: Waarom zijn de torens zo laag?
        english: Why are the towers so low?
        responses:
          - target: De grond was te slap.
            meaning: The ground was too soft.
          - target: Ze zijn deels ingestort.
            meaning: They partly collapsed.
      who-little-golden:
        isSmallTalk: true
        target: Wie is het gouden mannetje bij de klok?
        english: Who’s the little golden man by the bell?
        responses:
          - target: Meester Jan, hij slaat het uur.
            meaning: Master Jan; he strikes the hour.
          - target: Dat is Meester Jan, buiten op de kerk.
            meaning: That’s Master Jan, outside on the church.
  museum:
    name: Museum M
    localName: M Leuven
    scenario: museum
    position: [50.8785, 4.705]
    note: >-
      Locals call it simply “M”. An old mansion joins white modern galleries, so take a plan at the “onthaal” and say whether you want old
      or contemporary art. Ask if the “dakterras”, the roof terrace, is open.
    phrases:
      where-wooden-sculptures:
        target: Waar staan de Brabantse houten beelden?
        english: Where are the wooden sculptures from Brabant?
        responses:
          - target: Op het gelijkvloers, links.
            meaning: On the ground floor, to the left.
          - target: De opstelling is pas veranderd.
            meaning: The display has just changed.
      see-library-tower:
        target: Kan ik de bibliotheektoren zien vanop het dak?
        english: Can I see the library tower from the roof?
        responses:
          - target: Ja, van heel dichtbij.
            meaning: Yes, very close.
          - target: Het terras is nu toe.
            meaning: The terrace is shut now.
      old-drawing-rooms:
        target: Horen de oude salons bij het museum?
        english: Are the old drawing rooms part of the museum?
        responses:
          - target: Ja, dat was het huis van de burgemeester.
            meaning: Yes, that was the mayor’s house.
          - target: Ja, loop gewoon door.
            meaning: Yes, just walk through.
      work-constantin-meunier:
        target: Hebt u werk van Constantin Meunier?
        english: Do you have work by Constantin Meunier?
        responses:
          - target: Ja, hij werkte in Leuven.
            meaning: Yes, he worked in Leuven.
          - target: Ja, maar veel zit in het depot.
            meaning: Yes, but a lot is in storage.
  universiteitsbibliotheek:
    name: Universiteitsbibliotheek
    englishName: University Library
    kind: Library
    scenario: attraction
    position: [50.8779, 4.7074]
    note: >-
      The library was rebuilt with American gifts after its burning in 1914. Say at the desk whether you want the “toren” as well as the
      “leeszaal”; the tower has stairs only. Students work in the reading room, so keep silent and do not photograph them.
    phrases:
      enter-reading-room:
        target: Mag ik de leeszaal in tijdens de blok?
        english: May I enter the reading room during exam revision?
        responses:
          - target: Nee, dan enkel de toren.
            meaning: No, only the tower then.
          - target: Even kijken mag, in stilte.
            meaning: A quick look is fine, in silence.
      pass-carillon-tower:
        target: Kom ik langs de beiaard in de toren?
        english: Will I pass the carillon in the tower?
        responses:
          - target: Ja, vlak bij het balkon.
            meaning: Yes, close to the balcony.
          - target: U hoort hem in elk geval.
            meaning: You’ll certainly hear it.
      why-american-names:
        isSmallTalk: true
        target: Waarom staan er Amerikaanse namen in de stenen?
        english: Why are there American names in the stones?
        responses:
          - target: Die scholen betaalden de heropbouw.
            meaning: Those schools paid for the rebuilding.
          - target: Het zijn de schenkers.
            meaning: They’re the donors.
      what-beetle-needle:
        isSmallTalk: true
        target: Wat doet die kever op een naald buiten?
        english: What’s that beetle on a needle outside?
        responses:
          - target: Dat is kunst van Jan Fabre.
            meaning: That’s art by Jan Fabre.
          - target: Een cadeau van de universiteit.
            meaning: A gift from the university.
  groot-begijnhof:
    name: Groot Begijnhof
    englishName: Great Beguinage
    kind: Beguinage
    scenario: outdoor_sight
    position: [50.8718, 4.697]
    matchRadiusM: 200
    note: >-
      This brick town within the town now houses students and visiting academics. Walk freely but quietly, and wear flat shoes.
    phrases:
      beguines-church-open:
        target: Is de begijnhofkerk open?
        english: Is the beguinage church open?
        responses:
          - target: In de zomer, in de namiddag.
            meaning: In summer, in the afternoon.
          - target: Probeer de zijdeur eens.
            meaning: Try the side door.
      way-without-cobbles:
        target: Is er een weg zonder kasseien?
        english: Is there a way without cobbles?
        responses:
          - target: Niet echt, sorry.
            meaning: Not really, sorry.
          - target: Langs de rand gaat het beter.
            meaning: It’s easier along the edge.
      how-across-dijle:
        target: Hoe kom ik over de Dijle?
        english: How do I get across the Dijle?
        responses:
          - target: Er is een bruggetje verderop.
            meaning: There’s a little bridge further on.
          - target: Tweede straatje links.
            meaning: Second lane on the left.
      students-live-houses:
        isSmallTalk: true
        target: Wonen er nu studenten in de huisjes?
        english: Do students live in the houses now?
        responses:
          - target: Ja, en gastprofessoren.
            meaning: Yes, and visiting professors.
          - target: Ja, ik zit hier op kot.
            meaning: Yes, my student room is here.
  kruidtuin:
    name: Kruidtuin
    englishName: Leuven Botanical Garden
    kind: Garden
    scenario: outdoor_sight
    position: [50.878, 4.6908]
    matchRadiusM: 120
    note: >-
      Ask for “de Kruidtuin”, the local name for the botanical garden. It is Belgium’s oldest, and you just walk in at the gate on the
      Kapucijnenvoer. Leave bikes outside, pick nothing, and shut the door of the “serre”, the greenhouse.
    phrases:
      go-into-greenhouse:
        target: Mag ik de serre binnen?
        english: May I go into the greenhouse?
        responses:
          - target: Ja, doe de deur goed toe.
            meaning: Yes, shut the door properly.
          - target: Die sluit vroeger dan de tuin.
            meaning: It closes earlier than the garden.
      where-medicinal-plants:
        target: Waar staan de geneeskrachtige planten?
        english: Where are the medicinal plants?
        responses:
          - target: In de perken met bordjes.
            meaning: In the labelled beds.
          - target: Voorbij de vijver.
            meaning: Past the pond.
      wisteria-flower-yet:
        target: Bloeit de blauweregen al?
        english: Is the wisteria in flower yet?
        responses:
          - target: Ja, u komt juist op tijd.
            meaning: Yes, you’re just in time.
          - target: Nog een paar weken.
            meaning: A few more weeks.
      exhibition-orangery:
        target: Is er een expo in de oranjerie?
        english: Is there an exhibition in the orangery?
        responses:
          - target: Ja, vrij toegankelijk.
            meaning: Yes, free to enter.
          - target: Nee, nu staan er planten in.
            meaning: No, it has plants in it at the moment.
  abdij-van-park:
    name: Abdij van Park
    englishName: Park Abbey
    kind: Abbey
    scenario: museum
    position: [50.8645, 4.718]
    matchRadiusM: 300
    note: >-
      You may walk freely round the ponds of this Norbertine abbey, but ask at the “onthaal” for a ticket to the cloister and library. A
      community still lives here, so respect doors marked “privé” and keep quiet in the churchyard.
    phrases:
      see-library-stucco:
        target: Kan ik het stucplafond van de bibliotheek zien?
        english: Can I see the library’s stucco ceiling?
        responses:
          - target: Ja, met een ticket.
            meaning: Yes, with a ticket.
          - target: Ja, en dat van de refter ook.
            meaning: Yes, and the refectory’s too.
      how-long-walk:
        target: Hoe lang is de wandeling rond de vijvers?
        english: How long is the walk round the ponds?
        responses:
          - target: Een klein uur.
            meaning: Just under an hour.
          - target: Kort, maar het is modderig.
            meaning: Short, but it’s muddy.
      norbertines-still-live:
        isSmallTalk: true
        target: Wonen hier nog norbertijnen?
        english: Do Norbertines still live here?
        responses:
          - target: Ja, een kleine gemeenschap.
            meaning: Yes, a small community.
          - target: Ja, hun vleugel is privé.
            meaning: Yes, their wing is private.
      stained-glass-windows:
        isSmallTalk: true
        target: Zijn de glasramen terug uit Amerika?
        english: Are the stained-glass windows back from America?
        responses:
          - target: Een groot deel wel.
            meaning: A good many are.
          - target: Ja, ze zitten in de pandgang.
            meaning: Yes, they’re in the cloister.
  domus:
    name: Domus
    kind: Brewery
    scenario: bar
    position: [50.8783, 4.7028]
    note: >-
      This rambling pub is fed by a pipe from its own brewery. Find a table and ask for a “huisbier”: the Con Domus is the lager and the
      Nostra Domus the amber. Tell the waiter if you plan to eat, and ask about the seasonal brew.
    phrases:
      con-domus:
        target: Een Con Domus, alstublieft.
        english: A Con Domus, please.
        responses:
          - target: Dat is onze ongefilterde pils.
            meaning: That’s our unfiltered lager.
          - target: Een gewone of een halve liter?
            meaning: Regular or half a litre?
      nostra-domus-darker:
        target: Is de Nostra Domus donkerder?
        english: Is the Nostra Domus darker?
        responses:
          - target: Ja, amber.
            meaning: Yes, amber.
          - target: Iets, en wat voller.
            meaning: A little, and fuller.
      what-seasonal-beer:
        target: Welk seizoensbier hebt u nu?
        english: Which seasonal beer do you have now?
        responses:
          - target: Een donker winterbier.
            meaning: A dark winter ale.
          - target: Dat is net op.
            meaning: It’s just run out.
      beer-really-come:
        isSmallTalk: true
        target: Komt het bier echt via een leiding?
        english: Does the beer really come through a pipe?
        responses:
          - target: Ja, rechtstreeks uit de brouwerij.
            meaning: Yes, straight from the brewery.
          - target: Ja, van hiernaast.
            meaning: Yes, from next door.
  brouwerij-stella-artois:
    name: Brouwerij Stella Artois
    englishName: Stella Artois Brewery
    kind: Brewery
    scenario: attraction
    position: [50.8885, 4.713]
    matchRadiusM: 300
    note: >-
      The huge brewery by the canal is visited on booked tours only. Wear closed shoes; in Leuven a “pintje” normally means a Stella.
    phrases:
      where-reception-brewery:
        target: Waar is het onthaal voor de brouwerijtour?
        english: Where’s reception for the brewery tour?
        responses:
          - target: Het adres staat op uw ticket.
            meaning: The address is on your ticket.
          - target: Wacht hier op de gids.
            meaning: Wait here for the guide.
      enter-brewhouse-sandals:
        target: Mag ik met sandalen de brouwzaal in?
        english: May I enter the brewhouse in sandals?
        responses:
          - target: Nee, enkel gesloten schoenen.
            meaning: No, closed shoes only.
          - target: Nee, dat is niet veilig.
            meaning: No, that isn’t safe.
      bottling-line-running:
        target: Draait de bottelarij vandaag?
        english: Is the bottling line running today?
        responses:
          - target: Ja, op volle toeren.
            meaning: Yes, at full speed.
          - target: Ze ligt stil voor onderhoud.
            meaning: It’s stopped for maintenance.
      pour-stella-myself:
        target: Mag ik zelf een Stella tappen?
        english: May I pour a Stella myself?
        responses:
          - target: Ja, op het einde.
            meaning: Yes, at the end.
          - target: Ik toon eerst hoe het moet.
            meaning: I’ll show you how first.
  station-leuven:
    name: Station Leuven
    localName: Leuven
    scenario: train_station
    position: [50.8813, 4.7158]
    matchRadiusM: 180
    note: >-
      Buy your ticket before boarding, and say if you are going to the airport, which carries a supplement. Ask for “Leuven”, never
      “Louvain”, or you may be sent to Louvain-la-Neuve. For the centre, walk straight down the Bondgenotenlaan.
    phrases:
      direct-train-airport:
        target: Is er een rechtstreekse trein naar de luchthaven?
        english: Is there a direct train to the airport?
        responses:
          - target: Ja, een kwartiertje rijden.
            meaning: Yes, about fifteen minutes.
          - target: Ja, met toeslag.
            meaning: Yes, with a supplement.
      louvain-la-neuve:
        target: Is Louvain-la-Neuve hetzelfde als Leuven?
        english: Is Louvain-la-Neuve the same as Leuven?
        responses:
          - target: Nee, dat is een andere stad.
            meaning: No, that’s a different town.
          - target: Nee, daarvoor stapt u over in Ottignies.
            meaning: No, for that you change at Ottignies.
      which-bus-goes:
        target: Welke bus rijdt naar Gasthuisberg?
        english: Which bus goes to Gasthuisberg hospital?
        responses:
          - target: Verschillende, hier rechts.
            meaning: Several, here on the right.
          - target: Het staat vooraan op de bus.
            meaning: It’s on the front of the bus.
      where-shuttle-werchter:
        target: Waar is de pendelbus naar Werchter?
        english: Where’s the shuttle to the Werchter festival?
        responses:
          - target: Volg de pijlen buiten.
            meaning: Follow the arrows outside.
          - target: Die rijdt enkel op festivaldagen.
            meaning: It only runs on festival days.
  oude-markt:
    name: Oude Markt
    englishName: Old Market Square
    kind: Square of Bars
    scenario: bar
    position: [50.8781, 4.6995]
    matchRadiusM: 100
    note: >-
      So many pubs line this square that their terraces run together, so check whose chairs you take and order from that waiter. Ask for a
      “pintje”, or raise a little finger if it is too loud. Expect to pay as each round arrives.
    phrases:
      which-pub-terrace:
        target: Bij welk café hoort dit terras?
        english: Which pub does this terrace belong to?
        responses:
          - target: Bij ons, zeg het maar.
            meaning: Ours. What would you like?
          - target: Bij dat café met de rode luifel.
            meaning: The one with the red awning.
      raised-little-finger:
        isSmallTalk: true
        target: Betekent een pink omhoog een pintje?
        english: Does a raised little finger mean a lager?
        responses:
          - target: Ja, dat verstaat elke barman.
            meaning: Yes, every barman understands that.
          - target: Ja, zal ik er eentje brengen?
            meaning: Yes, shall I bring you one?
      who-bronze-woman:
        isSmallTalk: true
        target: Wie is de bronzen vrouw op de bank?
        english: Who’s the bronze woman on the bench?
        responses:
          - target: De kotmadam.
            meaning: The students’ landlady.
          - target: Onze kotmadam, ga er gerust naast zitten.
            meaning: Our students’ landlady; feel free to sit beside her.
      which-night-students:
        isSmallTalk: true
        target: Op welke avond gaan de studenten uit?
        english: Which night do the students go out?
        responses:
          - target: Donderdag, dan is het stampvol.
            meaning: Thursday; it’s packed then.
          - target: Door de week, in het weekend zijn ze naar huis.
            meaning: On weeknights; at weekends they’ve gone home.
  kasteel-van-arenberg:
    name: Kasteel van Arenberg
    englishName: Arenberg Castle
    kind: Castle
    scenario: outdoor_sight
    position: [50.8633, 4.6832]
    matchRadiusM: 200
    note: >-
      This Renaissance château is used by the university’s engineering faculty, and there is no ticket desk. Walk in the park, but ask
      before going beyond the courtyard, as the rooms are workplaces. Keep to the side of the paths, where students cycle fast.
    phrases:
      go-into-castle:
        target: Mag ik op de binnenkoer van het kasteel?
        english: May I go into the castle courtyard?
        responses:
          - target: Even kijken mag wel.
            meaning: A quick look is fine.
          - target: Niet tijdens de examens.
            meaning: Not during exams.
      where-old-watermill:
        target: Waar staat de oude watermolen?
        english: Where’s the old watermill?
        responses:
          - target: Hiernaast, aan de Dijle.
            meaning: Next door, on the Dijle.
          - target: U hoort het water al.
            meaning: You can already hear the water.
      follow-river-back:
        target: Kan ik langs de rivier terug naar de stad?
        english: Can I follow the river back to town?
        responses:
          - target: Grotendeels, richting begijnhof.
            meaning: Most of the way, towards the beguinage.
          - target: Ja, reken op een halfuur.
            meaning: Yes, allow half an hour.
      classes-held-castle:
        isSmallTalk: true
        target: Wordt er in het kasteel lesgegeven?
        english: Are classes held in the castle?
        responses:
          - target: Ja, aan de studenten architectuur.
            meaning: Yes, for the architecture students.
          - target: Ja, daarom is het geen museum.
            meaning: Yes, that’s why it isn’t a museum.
