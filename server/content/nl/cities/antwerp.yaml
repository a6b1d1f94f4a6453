name: Antwerp
localName: Antwerpen
countryCode: BE
position: [51.2194, 4.4025]
radiusKm: 12
venues:
  antwerpen-centraal:
    name: Antwerpen-Centraal
    englishName: Antwerp Central Station
    scenario: train_station
    position: [51.2172, 4.4211]
    matchRadiusM: 200
    note: >-
      The “railway cathedral” has platforms on three levels, so allow time for the escalators. Speak Dutch or English here rather than
      French.
    phrases:
      which-level-amsterdam:
        target: Op welk niveau vertrekt de trein naar Amsterdam?
        english: Which level does the Amsterdam train leave from?
        responses:
          - target: Helemaal beneden, min twee.
            meaning: Right at the bottom, minus two.
          - target: Blijf de roltrappen naar beneden nemen.
            meaning: Keep taking the escalators down.
      where-old-hall:
        target: Waar is de oude hal met de klok?
        english: Where’s the old hall with the clock?
        responses:
          - target: Boven, aan de kop van de sporen.
            meaning: Upstairs, at the head of the platforms.
          - target: Richting het Astridplein.
            meaning: Towards Astridplein.
      which-exit-take:
        target: Welke uitgang neem ik voor de diamantwijk?
        english: Which exit do I take for the diamond district?
        responses:
          - target: Die aan de Pelikaanstraat.
            meaning: The one on Pelikaanstraat.
          - target: De zijuitgang, maar op zaterdag is er veel gesloten.
            meaning: The side exit, but a lot is shut on Saturdays.
      ticket-include-brussels:
        target: Zit de toeslag voor Zaventem in dit ticket?
        english: Does this ticket include the Brussels Airport supplement?
        responses:
          - target: Ja, die is meegerekend.
            meaning: Yes, it’s been included.
          - target: Nee, die moet u er nog bij kopen.
            meaning: No, you need to buy that as well.
  onze-lieve-vrouwekathedraal:
    name: Onze-Lieve-Vrouwekathedraal
    englishName: Cathedral of Our Lady
    kind: Cathedral
    scenario: place_of_worship
    position: [51.2203, 4.4015]
    matchRadiusM: 90
    note: >-
      Sightseers buy a ticket just inside the door, and visits stop during Mass. Ask for the “Kruisafneming”, Rubens’s Descent from the
      Cross, or whether a volunteer guide is free. Take off your hat and leave the prayer chapel to those praying.
    phrases:
      where-rubens-descent:
        target: Waar hangt de Kruisafneming van Rubens?
        english: Where’s Rubens’s Descent from the Cross?
        responses:
          - target: Rechts in de dwarsbeuk.
            meaning: On the right, in the transept.
          - target: Vooraan rechts, de Kruisoprichting hangt links.
            meaning: At the front on the right; the Raising of the Cross is on the left.
      see-backs-side:
        target: Kan ik de achterkant van de luiken zien?
        english: Can I see the backs of the side panels?
        responses:
          - target: Ja, ga wat opzij staan.
            meaning: Yes, stand a little to the side.
          - target: Daar staat Christoffel op.
            meaning: They show St Christopher.
      visit-after-mass:
        target: Kunnen we na de mis de schilderijen van Rubens bekijken?
        english: Can we see the Rubens paintings after Mass?
        responses:
          - target: Vanaf één uur bent u welkom.
            meaning: You’re welcome from one o’clock.
          - target: De mis is juist gedaan, kom maar binnen.
            meaning: Mass has just finished; come on in.
      why-second-tower:
        isSmallTalk: true
        target: Waarom is de tweede toren niet af?
        english: Why is the second tower unfinished?
        responses:
          - target: Het geld was op.
            meaning: The money ran out.
          - target: Na een brand is men gestopt.
            meaning: They stopped after a fire.
      who-boy-dog:
        isSmallTalk: true
        target: Wie zijn de jongen en de hond op het plein?
        english: Who are the boy and the dog on the square?
        responses:
          - target: Nello en Patrasche, uit een boek.
            meaning: Nello and Patrasche, from a book.
          - target: In Japan kent iedereen ze.
            meaning: Everyone in Japan knows them.
  museum-aan-de-stroom:
    name: Museum aan de Stroom
    scenario: museum
    position: [51.229, 4.4048]
    note: >-
      Everyone calls this red tower “het MAS”, said as one word. For the roof, simply follow the escalators up; only the galleries need a
      ticket, bought on the ground floor. Keep it handy, as it is checked at the gallery doors.
    phrases:
      go-mas-roof:
        target: Mag ik zonder ticket naar het dak van het MAS?
        english: May I go to the MAS roof without a ticket?
        responses:
          - target: Ja, neem de roltrappen maar tot boven.
            meaning: Yes, just take the escalators to the top.
          - target: Vandaag niet, het stormt.
            meaning: Not today, there’s a gale.
      which-floor-about:
        target: Welke verdieping gaat over de haven?
        english: Which floor is about the port?
        responses:
          - target: De zesde, denk ik.
            meaning: The sixth, I think.
          - target: Ik duid het aan op uw plan.
            meaning: I’ll mark it on your plan.
      where-see-skull:
        target: Van waaruit kan ik de schedel op het plein zien?
        english: Where can I see the skull on the square from?
        responses:
          - target: Van boven, door het golvende glas.
            meaning: From above, through the wavy glass.
          - target: Hoe hoger, hoe duidelijker.
            meaning: The higher, the clearer.
      what-little-hands:
        isSmallTalk: true
        target: Wat betekenen de handjes op de gevel?
        english: What do the little hands on the walls mean?
        responses:
          - target: Dat is het symbool van Antwerpen.
            meaning: That’s the symbol of Antwerp.
          - target: Elk handje staat voor een schenker.
            meaning: Each hand stands for a donor.
  museum-plantin-moretus:
    name: Museum Plantin-Moretus
    englishName: Plantin-Moretus Museum
    scenario: museum
    position: [51.2183, 4.3981]
    note: >-
      This was a printing dynasty’s home and workshop for three centuries. Ask at the “onthaal”, the reception desk, whether anyone is
      demonstrating a press today. Rooms are kept dim for the books, so use no flash, and leave the type in its cases.
    phrases:
      where-world-oldest:
        target: Waar staan de oudste drukpersen ter wereld?
        english: Where are the world’s oldest printing presses?
        responses:
          - target: Achteraan in de drukkerij.
            meaning: At the back of the print shop.
          - target: Op het gelijkvloers.
            meaning: On the ground floor.
      five-language-bible:
        target: Is de bijbel in vijf talen te zien?
        english: Is the five-language Bible on display?
        responses:
          - target: Ja, één deel ervan.
            meaning: Yes, one volume of it.
          - target: Ja, op de eerste verdieping.
            meaning: Yes, on the first floor.
      print-something-lead:
        target: Kan ik zelf iets met loden letters drukken?
        english: Can I print something with lead type myself?
        responses:
          - target: Tijdens een workshop.
            meaning: During a workshop.
          - target: U kunt wel een afdruk kopen.
            meaning: You can buy a print, though.
      press-demonstration:
        target: Is er vandaag een demonstratie op de drukpers?
        english: Is there a demonstration on the press today?
        responses:
          - target: Ja, deze namiddag in de drukkerij.
            meaning: Yes, this afternoon in the print shop.
          - target: Nee, vandaag is de drukker er niet.
            meaning: No, the printer isn’t in today.
      rubens-paint-those:
        isSmallTalk: true
        target: Heeft Rubens die familieportretten geschilderd?
        english: Did Rubens paint those family portraits?
        responses:
          - target: Ja, hij was een huisvriend.
            meaning: Yes, he was a family friend.
          - target: De meeste in deze kamer wel.
            meaning: Most in this room, yes.
  koninklijk-museum-voor-schone:
    name: Koninklijk Museum voor Schone Kunsten
    englishName: Royal Museum of Fine Arts Antwerp
    scenario: museum
    position: [51.2086, 4.3945]
    matchRadiusM: 100
    note: >-
      The KMSKA is two museums in one, each with its own stairs. Tell an attendant whether you want the “oude meesters” or the “moderne
      meesters” before you climb. Put large bags in a locker, and take care on the dazzling white steps.
    phrases:
      where-fouquet-red:
        target: Waar is de rode en blauwe Madonna van Fouquet?
        english: Where’s Fouquet’s red and blue Madonna?
        responses:
          - target: Bij de oude meesters.
            meaning: With the old masters.
          - target: Boven, tussen de andere madonna’s.
            meaning: Upstairs, among the other Madonnas.
      how-ensor-rooms:
        target: Hoe kom ik in de zalen van Ensor?
        english: How do I get to the Ensor rooms?
        responses:
          - target: Langs de moderne kant.
            meaning: By the modern side.
          - target: Eén verdiep hoger.
            meaning: One floor higher.
      sit-camels-rubens:
        target: Mag ik op de kamelen in de Rubenszaal zitten?
        english: May I sit on the camels in the Rubens room?
        responses:
          - target: Ja, daar dienen ze voor.
            meaning: Yes, that’s what they’re for.
          - target: Ze zijn vooral voor kinderen.
            meaning: They’re mainly for children.
      lift-well-long:
        target: Kan ik de lift nemen in plaats van de lange witte trap?
        english: Can I take the lift instead of the long white staircase?
        responses:
          - target: Ja, om het hoekje.
            meaning: Yes, just round the corner.
          - target: Zeker, ik toon het u.
            meaning: Certainly, I’ll show you.
  red-star-line-museum:
    name: Red Star Line Museum
    scenario: museum
    position: [51.233, 4.4034]
    note: >-
      Emigrants to America were inspected in these brick sheds. Bring names and dates if you want to look for relatives.
    phrases:
      look-ancestors-passenger:
        target: Kan ik mijn voorouders op de passagierslijsten zoeken?
        english: Can I look for my ancestors on the passenger lists?
        responses:
          - target: Ja, aan de computers.
            meaning: Yes, at the computers.
          - target: Weet u in welk jaar ze vertrokken?
            meaning: Do you know which year they left?
      where-irving-berlin:
        target: Waar staat de piano van Irving Berlin?
        english: Where’s Irving Berlin’s piano?
        responses:
          - target: Tegen het einde van het parcours.
            meaning: Towards the end of the route.
          - target: Ik vraag na of hij er staat.
            meaning: I’ll check whether it’s out.
      tower-overlooking-scheldt:
        target: Is de toren met zicht op de Schelde open?
        english: Is the tower overlooking the Scheldt open?
        responses:
          - target: Ja, u kunt er na uw bezoek op.
            meaning: Yes, you can go up after your visit.
          - target: Nee, de trappen zijn te glad.
            meaning: No, the steps are too slippery.
      were-travellers-examined:
        isSmallTalk: true
        target: Werden de reizigers hier gekeurd?
        english: Were the travellers examined here?
        responses:
          - target: Ja, die van de derde klasse.
            meaning: Yes, those in third class.
          - target: Ja, en hun bagage werd ontsmet.
            meaning: Yes, and their luggage was disinfected.
  zoo-antwerpen:
    name: ZOO Antwerpen
    englishName: Antwerp Zoo
    kind: Zoo
    scenario: attraction
    position: [51.2163, 4.4237]
    matchRadiusM: 250
    note: >-
      Antwerpers call it “de Zoo”, rhyming with “go”, and the gate is on Astridplein beside the station. Ask there for the feeding times,
      the “voedertijden”. The old animal houses are monuments; do not tap the glass or use flash inside.
    phrases:
      when-penguins-fed:
        target: Wanneer krijgen de pinguïns eten?
        english: When are the penguins fed?
        responses:
          - target: Straks in de namiddag.
            meaning: Later this afternoon.
          - target: De uren staan aan het verblijf.
            meaning: The times are posted at the enclosure.
      where-okapis:
        target: Waar zitten de okapi’s?
        english: Where are the okapis?
        responses:
          - target: Bij de Moorse tempel.
            meaning: By the Moorish temple.
          - target: Vandaag blijven ze op stal.
            meaning: They’re staying indoors today.
      ticket-valid-planckendael:
        target: Geldt dit ticket ook voor Planckendael?
        english: Is this ticket valid for Planckendael too?
        responses:
          - target: Nee, dat kan enkel met een abonnement.
            meaning: No, that only works with a membership.
          - target: Nee, daarvoor hebt u een apart ticket nodig.
            meaning: No, you need a separate ticket for that.
      which-animals-live:
        isSmallTalk: true
        target: Welke dieren wonen in de Egyptische tempel?
        english: Which animals live in the Egyptian temple?
        responses:
          - target: De giraffen, onder andere.
            meaning: The giraffes, among others.
          - target: Vooral grote dieren uit Afrika.
            meaning: Mostly large African animals.
  het-steen:
    name: Het Steen
    kind: Castle
    scenario: tourist_office
    position: [51.2227, 4.3974]
    note: >-
      The riverside fortress is now the city’s visitor centre, so this is the place to ask for a “stadsplan” or a guided walk. Walk up the
      ramp past the giant Lange Wapper. Ask for the “dakterras” if you want only the view; the exhibition has its own ticket.
    phrases:
      castle-roof-terrace:
        target: Is het dakterras van de burcht gratis?
        english: Is the castle’s roof terrace free?
        responses:
          - target: Ja, neem de lift maar.
            meaning: Yes, just take the lift.
          - target: Ja, enkel de expo is betalend.
            meaning: Yes, you only pay for the exhibition.
      where-ferry-left:
        target: Waar vertrekt het veer naar Linkeroever?
        english: Where does the ferry to the Left Bank leave from?
        responses:
          - target: Aan het ponton hiernaast.
            meaning: At the pontoon next door.
          - target: Neem anders de voetgangerstunnel.
            meaning: Otherwise take the pedestrian tunnel.
      who-giant-front:
        isSmallTalk: true
        target: Wie is die reus voor de poort?
        english: Who’s that giant in front of the gate?
        responses:
          - target: Lange Wapper, een plaaggeest.
            meaning: Lange Wapper, a trickster.
          - target: Lange Wapper, de schrik van de dronkaards.
            meaning: Lange Wapper, the terror of drunkards.
      was-ever-prison:
        isSmallTalk: true
        target: Is dit ooit een gevangenis geweest?
        english: Was this ever a prison?
        responses:
          - target: Ja, eeuwenlang.
            meaning: Yes, for centuries.
          - target: Ja, en later een museum.
            meaning: Yes, and later a museum.
  momu:
    name: MoMu
    englishName: Fashion Museum Antwerp
    scenario: museum
    position: [51.2168, 4.3997]
    note: >-
      Displays at the fashion museum change often, so ask which designers are on show before you pay. Many garments stand without glass:
      keep your hands and bag well clear. Say “de Antwerpse Zes” for the Antwerp Six.
    phrases:
      work-antwerp-six:
        target: Is er werk van de Antwerpse Zes te zien?
        english: Is there work by the Antwerp Six on show?
        responses:
          - target: Ja, in de collectiezaal.
            meaning: Yes, in the collection gallery.
          - target: Een paar silhouetten.
            meaning: A few outfits.
      pieces-margiela:
        target: Hebt u stukken van Margiela?
        english: Do you have pieces by Margiela?
        responses:
          - target: Ja, veel, maar niet alles wordt getoond.
            meaning: Yes, many, but not all are on display.
          - target: Kijk ook eens in de bibliotheek.
            meaning: Have a look in the library too.
      where-dries-van:
        target: Waar is de winkel van Dries Van Noten?
        english: Where’s Dries Van Noten’s shop?
        responses:
          - target: In het Modepaleis, op de hoek.
            meaning: In the Modepaleis, on the corner.
          - target: Nog geen minuut stappen.
            meaning: Less than a minute’s walk.
      fashion-academy-building:
        isSmallTalk: true
        target: Zit de modeacademie in dit gebouw?
        english: Is the fashion academy in this building?
        responses:
          - target: Ja, boven ons.
            meaning: Yes, above us.
          - target: Ja, maar daar mag u niet binnen.
            meaning: Yes, but you can’t go in.
  diva:
    name: DIVA
    scenario: museum
    position: [51.2214, 4.3982]
    note: >-
      This museum of diamonds, jewellery and silver is best with its audio guide, so ask for “Engels” at the desk. Staff do not value
      stones. If you plan to buy one, ask them how to recognise a certified Antwerp jeweller.
    phrases:
      where-antwerp-silver:
        target: Waar staat het Antwerpse zilver?
        english: Where’s the Antwerp silver?
        responses:
          - target: In de volgende ruimte.
            meaning: In the next room.
          - target: Hier, u herkent het aan het handje als keurmerk.
            meaning: Here; you can tell it by the little hand hallmark.
      ring-valued:
        target: Kan ik mijn ring hier laten schatten?
        english: Can I have my ring valued here?
        responses:
          - target: Nee, dat doen wij niet.
            meaning: No, we don’t do that.
          - target: Daarvoor gaat u best naar een erkende juwelier.
            meaning: You’d best go to a certified jeweller for that.
      how-brilliant-cut:
        isSmallTalk: true
        target: Hoe wordt een briljant geslepen?
        english: How is a brilliant cut?
        responses:
          - target: Met diamant op diamant.
            meaning: With diamond on diamond.
          - target: Dat ziet u in het atelier.
            meaning: You’ll see that in the workshop room.
      all-stones-cases:
        isSmallTalk: true
        target: Zijn alle stenen in de vitrines echt?
        english: Are all the stones in the cases real?
        responses:
          - target: Bij een kopie staat het erbij.
            meaning: Any copy is labelled.
          - target: Deze zeker wel.
            meaning: These certainly are.
  middelheimmuseum:
    name: Middelheimmuseum
    englishName: Middelheim Museum
    kind: Sculpture Park
    scenario: outdoor_sight
    position: [51.1815, 4.4135]
    matchRadiusM: 450
    note: >-
      Sculptures are spread through a large park south of the centre. Wear shoes for grass, and do not climb on the works.
    phrases:
      where-rodin-balzac:
        target: Waar staat de Balzac van Rodin?
        english: Where’s Rodin’s Balzac?
        responses:
          - target: Niet ver van het kasteel.
            meaning: Not far from the mansion.
          - target: Ik zet een kruisje op uw plan.
            meaning: I’ll put a cross on your map.
      how-find-bent:
        target: Waar vind ik de kromme zeilboot?
        english: Where do I find the bent sailing boat?
        responses:
          - target: Aan de rand van het water.
            meaning: At the edge of the water.
          - target: Dat is die van Wurm, die kant op.
            meaning: That’s the one by Wurm, that way.
      picnic-among-sculptures:
        target: Mogen we tussen de beelden picknicken?
        english: May we picnic among the sculptures?
        responses:
          - target: Ja, op het gras.
            meaning: Yes, on the grass.
          - target: Ja, maar neem uw afval mee.
            meaning: Yes, but take your rubbish with you.
      park-continue-across:
        target: Loopt het park door aan de overkant?
        english: Does the park continue across the road?
        responses:
          - target: Ja, daar staat nog veel.
            meaning: Yes, there’s lots more there.
          - target: Ja, maar het sluit als het donker wordt.
            meaning: Yes, but it closes at dusk.
  de-koninck:
    name: De Koninck
    kind: Brewery
    scenario: bar
    position: [51.1995, 4.4163]
    note: >-
      The city brewery’s amber ale is ordered by the name of its round glass, a “bolleke”. The tour is self-guided, and food artisans share
      the site.
    phrases:
      glass-de-koninck:
        target: Een bolleke, alstublieft.
        english: A glass of De Koninck, please.
        responses:
          - target: Komt eraan, vers van het vat.
            meaning: Coming up, fresh from the keg.
          - target: Eentje maar?
            meaning: Just the one?
      tour-include-tasting:
        target: Zit er een proeverij bij de tour?
        english: Does the tour include a tasting?
        responses:
          - target: Ja, twee glaasjes.
            meaning: Yes, two small glasses.
          - target: Ja, ook zonder alcohol.
            meaning: Yes, alcohol-free too.
      where-cheese-shop:
        target: Waar zit de kaaswinkel op het terrein?
        english: Where’s the cheese shop on the site?
        responses:
          - target: Aan de overkant van de binnenkoer.
            meaning: Across the courtyard.
          - target: Die is vandaag gesloten.
            meaning: It’s closed today.
      why-called-bolleke:
        isSmallTalk: true
        target: Waarom heet het een bolleke?
        english: Why is it called a bolleke?
        responses:
          - target: Naar het bolle glas.
            meaning: After the round glass.
          - target: Zo zeggen we dat in Antwerpen.
            meaning: That’s what we say in Antwerp.
  den-engel:
    name: Den Engel
    scenario: brown_cafe
    position: [51.2216, 4.3997]
    note: >-
      Councillors, newlyweds and regulars share this plain pub beside the town hall. Ask for a “bolleke”, the local amber ale, or a “pintje”
      of lager. Sit down and a waiter will come; speak Dutch or English rather than French.
    phrases:
      two-bollekes-terrace:
        target: Twee bollekes, graag. We gaan op het terras zitten.
        english: Two bollekes, please. We’re going to sit on the terrace.
        responses:
          - target: Zet u, ik kom.
            meaning: Sit down, I’m coming.
          - target: Buiten is het direct afrekenen.
            meaning: Outside you pay straight away.
      serve-yellow-elixir:
        target: Hebt u elixir, die gele Antwerpse likeur?
        english: Do you have Elixir, the yellow Antwerp liqueur?
        responses:
          - target: Ja, puur of met ijs?
            meaning: Yes, neat or with ice?
          - target: Ja, maar het is straf.
            meaning: Yes, but it’s strong.
      why-clock-say:
        isSmallTalk: true
        target: Waarom staat de klok op vijf voor twaalf?
        english: Why does the clock say five to twelve?
        responses:
          - target: Dan is er altijd tijd voor nog eentje.
            meaning: So there’s always time for one more.
          - target: Die staat al jaren stil.
            meaning: It stopped years ago.
      aldermen-come-after:
        isSmallTalk: true
        target: Komen de schepenen hier na de gemeenteraad?
        english: Do the aldermen come here after council meetings?
        responses:
          - target: Dat gebeurt, ja.
            meaning: It happens, yes.
          - target: Daar zeg ik niks over.
            meaning: I’m saying nothing about that.
  elfde-gebod:
    name: Elfde Gebod
    scenario: restaurant
    position: [51.2208, 4.4017]
    note: >-
      This ivy-covered tavern beside the cathedral is crammed with statues of saints. Wait to be shown a table and leave the statues
      untouched. Order “stoofvlees”, beef stewed in beer, and ask the waiter which abbey beer goes with it.
    phrases:
      beef-stew-abbey:
        target: Stoofvlees met een abdijbier erbij, graag.
        english: Beef stew with an abbey beer, please.
        responses:
          - target: Met frietjes?
            meaning: With chips?
          - target: Ik raad een donkere aan.
            meaning: I recommend a dark one.
      sit-upstairs-among:
        target: Kunnen we boven tussen de beelden zitten?
        english: Can we sit upstairs among the statues?
        responses:
          - target: Ja, voorzichtig op de trap.
            meaning: Yes, careful on the stairs.
          - target: Boven zit een groep.
            meaning: There’s a group upstairs.
      where-all-these:
        isSmallTalk: true
        target: Waar komen al die heiligen vandaan?
        english: Where do all these saints come from?
        responses:
          - target: Uit kerken en van rommelmarkten.
            meaning: From churches and flea markets.
          - target: Van overal, we verzamelen ze al jaren.
            meaning: From all over; we’ve collected them for years.
      what-eleventh-commandment:
        isSmallTalk: true
        target: Wat is het elfde gebod?
        english: What is the eleventh commandment?
        responses:
          - target: Gij zult genieten.
            meaning: Thou shalt enjoy.
          - target: Goed eten en drinken.
            meaning: Eat and drink well.
  bakkerij-goossens:
    name: Bakkerij Goossens
    scenario: bakery
    position: [51.2181, 4.4034]
    note: >-
      This tiny nineteenth-century bakery usually has a queue along the pavement. Know your order before you reach the door.
    phrases:
      antwerp-rye-raisin:
        target: Een roggeverdommeke, alstublieft.
        english: An Antwerp rye and raisin loaf, please.
        responses:
          - target: Zal ik het snijden?
            meaning: Shall I slice it?
          - target: Lekker met goede boter.
            meaning: It’s good with real butter.
      antwerp-hand-biscuits:
        target: Hebt u Antwerpse handjes?
        english: Do you have Antwerp hand biscuits?
        responses:
          - target: Ja, in een zakje.
            meaning: Yes, in a bag.
          - target: Die zijn juist op.
            meaning: They’ve just run out.
      bake-sausage-rolls:
        target: Bakt u worstenbrood voor Verloren Maandag?
        english: Do you bake sausage rolls for Lost Monday?
        responses:
          - target: Ja, en appelbollen.
            meaning: Yes, and apple dumplings.
          - target: Ja, in januari, bestel op tijd.
            meaning: Yes, in January; order in good time.
      raisin-pastries-left:
        target: Zijn er nog koffiekoeken met rozijnen?
        english: Are there any raisin pastries left?
        responses:
          - target: Ronde of lange?
            meaning: Round or long?
          - target: Enkel nog met chocolade.
            meaning: Only chocolate ones now.
  frituur-no:
    name: Frituur No. 1
    kind: Chip Shop
    scenario: restaurant
    position: [51.2203, 4.3988]
    note: >-
      This busy chip shop off the Grote Markt stays open late. Give the size first, then the sauce; Belgian chips are often fried in beef
      fat.
    phrases:
      small-chips-beef:
        target: Een kleintje met stoofvleessaus, alstublieft.
        english: A small portion of chips with beef stew gravy, please.
        responses:
          - target: Ook mayonaise?
            meaning: Mayonnaise too?
          - target: Erop of apart?
            meaning: On top or separate?
      how-hot-samurai:
        target: Hoe pikant is de samoeraisaus?
        english: How hot is the samurai sauce?
        responses:
          - target: Redelijk pikant, hoor.
            meaning: Pretty hot, mind.
          - target: Neem andalouse, die is zachter.
            meaning: Have andalouse, it’s milder.
      curryworst-same-frikandel:
        target: Is een curryworst hetzelfde als een frikandel?
        english: Is a curryworst the same as a frikandel?
        responses:
          - target: Ja, zo heet dat in Antwerpen.
            meaning: Yes, that’s its name in Antwerp.
          - target: Ja, gewoon of speciaal?
            meaning: Yes. Plain, or with onions and sauce?
      not-too-much:
        target: Niet te veel zout op de frietjes, graag.
        english: Not too much salt on the chips, please.
        responses:
          - target: Zout doet u er zelf op.
            meaning: You add the salt yourself.
          - target: Oei, te laat, ik schep nieuwe.
            meaning: Oops, too late, I’ll scoop fresh ones.
  sint-carolus-borromeuskerk:
    name: Sint-Carolus Borromeuskerk
    englishName: St Charles Borromeo Church
    kind: Church
    scenario: place_of_worship
    position: [51.221, 4.4048]
    note: >-
      Rubens helped decorate this Baroque church, which locals shorten to “de Carolus”. Ask the volunteer by the door whether the
      “Mariakapel” is open. During Mass, either take a seat and stay or come back later, and put the camera away.
    phrases:
      marble-lady-chapel:
        target: Is de marmeren Mariakapel open?
        english: Is the marble Lady Chapel open?
        responses:
          - target: Ja, aan de rechterkant.
            meaning: Yes, off to the right.
          - target: Nee, maar u mag door het hek kijken.
            meaning: No, but you may look through the gate.
      when-artists-mass:
        target: Wanneer is de artiestenmis?
        english: When is the artists’ Mass?
        responses:
          - target: Op zondag, met muziek.
            meaning: On Sunday, with music.
          - target: Het programma hangt in het portaal.
            meaning: The programme’s in the porch.
      altarpiece-really-swapped:
        isSmallTalk: true
        target: Kan het altaarstuk echt gewisseld worden?
        english: Can the altarpiece really be swapped?
        responses:
          - target: Ja, met een katrol.
            meaning: Yes, with a pulley.
          - target: Een paar keer per jaar.
            meaning: A few times a year.
      what-happened-rubens:
        isSmallTalk: true
        target: Wat is er met de plafonds van Rubens gebeurd?
        english: What happened to Rubens’s ceilings?
        responses:
          - target: Verbrand na een blikseminslag.
            meaning: They burned after a lightning strike.
          - target: Die zijn verloren gegaan, er zijn enkel nog schetsen.
            meaning: They were lost; only sketches remain.
  sint-pauluskerk:
    name: Sint-Pauluskerk
    englishName: St Paul’s Church
    kind: Church
    scenario: place_of_worship
    position: [51.224, 4.4013]
    note: >-
      Volunteers welcome visitors to this former Dominican church and enjoy being asked about its paintings. Ask for the “Calvarietuin”, the
      statue garden that is easy to miss. Keep to its path, and do not walk about during a service.
    phrases:
      how-into-calvary:
        target: Hoe kom ik in de Calvarietuin?
        english: How do I get into the Calvary garden?
        responses:
          - target: Door de zijdeur.
            meaning: Through the side door.
          - target: U passeert hem bij het buitengaan.
            meaning: You pass it on the way out.
      which-rosary-paintings:
        target: Welk schilderij uit de reeks over de rozenkrans is van Rubens?
        english: Which painting in the rosary series is by Rubens?
        responses:
          - target: De Geseling.
            meaning: The Flagellation.
          - target: Dat daar, in de linkerbeuk.
            meaning: That one, in the left aisle.
      caravaggio-copy:
        isSmallTalk: true
        target: Is de Caravaggio een kopie?
        english: Is the Caravaggio a copy?
        responses:
          - target: Ja, de echte hangt in Wenen.
            meaning: Yes, the real one’s in Vienna.
          - target: Ja, de keizer nam hem mee.
            meaning: Yes, the emperor took it.
      who-saved-art:
        isSmallTalk: true
        target: Wie heeft de kunstwerken uit de brand gered?
        english: Who saved the art in the fire?
        responses:
          - target: De hele buurt hielp mee.
            meaning: The whole neighbourhood helped.
          - target: Buren en mensen uit de cafés.
            meaning: Neighbours and people from the bars.
  antwerp-international-airport:
    name: Antwerp International Airport
    localName: Luchthaven Antwerpen
    scenario: airport
    position: [51.189, 4.4505]
    matchRadiusM: 1000
    note: >-
      Tell a taxi driver “luchthaven Deurne”, or you may be taken to Brussels Airport. The terminal is tiny and desks open only around
      flights. For onward trains, ask for the bus to Berchem station.
    phrases:
      bus-berchem-station:
        target: Rijdt er een bus naar station Berchem?
        english: Is there a bus to Berchem station?
        responses:
          - target: Ja, de halte is vlakbij.
            meaning: Yes, the stop’s close by.
          - target: Zo laat niet meer.
            meaning: Not this late.
      how-early-need:
        target: Hoe vroeg moet ik in Deurne zijn?
        english: How early do I need to be at Deurne?
        responses:
          - target: Dat bepaalt uw maatschappij.
            meaning: Your airline decides that.
          - target: De balie opent twee uur vooraf.
            meaning: The desk opens two hours before.
      flight-diverting-brussels:
        target: Wijkt de vlucht uit naar Brussel?
        english: Is the flight diverting to Brussels?
        responses:
          - target: Ja, er komt een bus.
            meaning: Yes, a bus is coming.
          - target: Nee, het vliegtuig landt gewoon hier.
            meaning: No, the plane’s landing here as normal.
      where-museum-biplanes:
        target: Waar is het museum met de dubbeldekkers?
        english: Where’s the museum with the biplanes?
        responses:
          - target: In een loods hiernaast.
            meaning: In a hangar next door.
          - target: Dat opent enkel in het weekend.
            meaning: It only opens at weekends.
