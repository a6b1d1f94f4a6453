name: Antwerp
countryCode: BE
position: [51.2194, 4.4025]
radiusKm: 12
venues:
  antwerpen-centraal:
    name: Antwerpen-Centraal
    scenario: train_station
    position: [51.2172, 4.4211]
    matchRadiusM: 200
    note: >-
      The “railway cathedral” has platforms on three levels, so allow time for the escalators. Speak Dutch or
      English here rather than French.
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
          - target: Opzij, maar zaterdag is veel toe.
            meaning: At the side, but a lot is shut on Saturdays.
      ticket-include-brussels:
        target: Zit de toeslag voor Zaventem in dit ticket?
        english: Does this ticket include the Brussels Airport supplement?
        responses:
          - target: Ja, die is meegerekend.
            meaning: Yes, it’s been included.
          - target: Nee, die koopt u nog bij.
            meaning: No, you need to buy that as well.
  onze-lieve-vrouwekathedraal:
    name: Onze-Lieve-Vrouwekathedraal
    scenario: museum
    kind: Cathedral
    position: [51.2203, 4.4015]
    matchRadiusM: 90
    note: >-
      The cathedral holds several altarpieces by Rubens. Visitors pay to enter, and sightseeing stops during
      Mass.
    phrases:
      where-rubens-descent:
        target: Waar hangt de Kruisafneming van Rubens?
        english: Where’s Rubens’s Descent from the Cross?
        responses:
          - target: Rechts in de dwarsbeuk.
            meaning: On the right, in the transept.
          - target: Aan de overzijde van de Kruisoprichting.
            meaning: Across from the Raising of the Cross.
      why-second-tower:
        target: Waarom is de tweede toren niet af?
        english: Why is the second tower unfinished?
        responses:
          - target: Het geld was op.
            meaning: The money ran out.
          - target: Na een brand is men gestopt.
            meaning: They stopped after a fire.
      see-backs-side:
        target: Kan ik de achterkant van de luiken zien?
        english: Can I see the backs of the side panels?
        responses:
          - target: Ja, ga wat opzij staan.
            meaning: Yes, stand a little to the side.
          - target: Daar staat Christoffel op.
            meaning: They show St Christopher.
      who-boy-dog:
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
      Everyone calls this red sandstone tower the MAS. The escalators and roof are free, and the galleries
      need a ticket.
    phrases:
      go-mas-roof:
        target: Mag ik zonder ticket naar het dak van het MAS?
        english: May I go to the MAS roof without a ticket?
        responses:
          - target: Ja, tien hoog met de roltrap.
            meaning: Yes, ten floors up by escalator.
          - target: Vandaag niet, het stormt.
            meaning: Not today, there’s a gale.
      what-little-hands:
        target: Wat betekenen de handjes op de gevel?
        english: What do the little hands on the walls mean?
        responses:
          - target: Dat is het symbool van Antwerpen.
            meaning: That’s the symbol of Antwerp.
          - target: Ze zijn door schenkers betaald.
            meaning: They were paid for by donors.
      which-floor-about:
        target: Welk verdiep gaat over de haven?
        english: Which floor is about the port?
        responses:
          - target: Het zesde, denk ik.
            meaning: The sixth, I think.
          - target: Ik duid het aan op uw plan.
            meaning: I’ll mark it on your plan.
      where-see-skull:
        target: Vanwaar zie ik de schedel op het plein?
        english: Where can I see the skull on the square from?
        responses:
          - target: Van boven, door het golvende glas.
            meaning: From above, through the wavy glass.
          - target: Hoe hoger, hoe duidelijker.
            meaning: The higher, the clearer.
  museum-plantin-moretus:
    name: Museum Plantin-Moretus
    scenario: museum
    position: [51.2183, 4.3981]
    note: >-
      This was the home and workshop of a printing dynasty for three centuries. Rooms are kept dim to protect
      the books.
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
        target: Ligt de bijbel in vijf talen open?
        english: Is the five-language Bible on display?
        responses:
          - target: Ja, één deel ervan.
            meaning: Yes, one volume of it.
          - target: Ja, op de eerste verdieping.
            meaning: Yes, on the first floor.
      rubens-paint-those:
        target: Schilderde Rubens die familieportretten?
        english: Did Rubens paint those family portraits?
        responses:
          - target: Ja, hij was een huisvriend.
            meaning: Yes, he was a family friend.
          - target: De meeste in deze kamer wel.
            meaning: Most in this room, yes.
      print-something-lead:
        target: Kan ik zelf iets met loden letters drukken?
        english: Can I print something with lead type myself?
        responses:
          - target: Tijdens een workshop.
            meaning: During a workshop.
          - target: U kunt wel een afdruk kopen.
            meaning: You can buy a print, though.
  koninklijk-museum-voor-schone:
    name: Koninklijk Museum voor Schone Kunsten
    scenario: museum
    position: [51.2086, 4.3945]
    matchRadiusM: 100
    note: >-
      Known as the KMSKA, this is two museums in one: old masters in the historic rooms and moderns in white
      halls between them. Each has its own stairs.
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
        target: Is er een lift naast de lange witte trap?
        english: Is there a lift as well as the long white staircase?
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
      Emigrants to America were inspected in these brick sheds. Bring names and dates if you want to look for
      relatives.
    phrases:
      look-ancestors-passenger:
        target: Kan ik mijn voorouders op de passagierslijsten zoeken?
        english: Can I look for my ancestors on the passenger lists?
        responses:
          - target: Ja, aan de computers.
            meaning: Yes, at the computers.
          - target: Weet u in welk jaar ze vertrokken?
            meaning: Do you know which year they left?
      were-travellers-examined:
        target: Werden de reizigers hier gekeurd?
        english: Were the travellers examined here?
        responses:
          - target: Ja, die van de derde klasse.
            meaning: Yes, those in third class.
          - target: Ja, en hun bagage werd ontsmet.
            meaning: Yes, and their luggage was disinfected.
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
          - target: Ja, na uw bezoek.
            meaning: Yes, after your visit.
          - target: Nee, de trappen zijn te glad.
            meaning: No, the steps are too slippery.
  zoo-antwerpen:
    name: ZOO Antwerpen
    scenario: museum
    kind: Zoo
    position: [51.2163, 4.4237]
    matchRadiusM: 250
    note: >-
      This nineteenth-century zoo is right beside the central station. Its old animal houses are monuments in
      themselves.
    phrases:
      where-okapis:
        target: Waar zitten de okapi’s?
        english: Where are the okapis?
        responses:
          - target: Bij de Moorse tempel.
            meaning: By the Moorish temple.
          - target: Vandaag blijven ze op stal.
            meaning: They’re staying indoors today.
      which-animals-live:
        target: Welke dieren wonen in de Egyptische tempel?
        english: Which animals live in the Egyptian temple?
        responses:
          - target: Ga eens kijken bij de giraffen.
            meaning: Go and see the giraffes.
          - target: De heel grote.
            meaning: The really big ones.
      when-penguins-fed:
        target: Wanneer krijgen de pinguïns eten?
        english: When are the penguins fed?
        responses:
          - target: Straks in de namiddag.
            meaning: Later this afternoon.
          - target: De uren staan aan het verblijf.
            meaning: The times are posted at the enclosure.
      ticket-valid-planckendael:
        target: Geldt dit ticket ook voor Planckendael?
        english: Is this ticket valid for Planckendael too?
        responses:
          - target: Nee, enkel een abonnement.
            meaning: No, only a membership is.
          - target: Nee, dat park ligt bij Mechelen.
            meaning: No, that park is near Mechelen.
  het-steen:
    name: Het Steen
    scenario: museum
    kind: Castle
    position: [51.2227, 4.3974]
    note: >-
      The riverside fortress now houses the visitor centre. The giant at the foot of the ramp is Lange Wapper,
      a local bogeyman.
    phrases:
      who-giant-front:
        target: Wie is die reus voor de poort?
        english: Who’s that giant in front of the gate?
        responses:
          - target: Lange Wapper, een plaaggeest.
            meaning: Lange Wapper, a trickster.
          - target: Hij jaagt dronkaards schrik aan.
            meaning: He frightens drunkards.
      castle-roof-terrace:
        target: Is het dakterras van de burcht gratis?
        english: Is the castle’s roof terrace free?
        responses:
          - target: Ja, neem de lift maar.
            meaning: Yes, just take the lift.
          - target: Ja, enkel de expo is betalend.
            meaning: Yes, only the exhibition is paid.
      where-ferry-left:
        target: Waar vertrekt het veer naar Linkeroever?
        english: Where does the ferry to the Left Bank leave from?
        responses:
          - target: Aan het ponton hiernaast.
            meaning: At the pontoon next door.
          - target: Neem anders de voetgangerstunnel.
            meaning: Otherwise take the pedestrian tunnel.
      was-ever-prison:
        target: Is dit ooit een gevangenis geweest?
        english: Was this ever a prison?
        responses:
          - target: Ja, eeuwenlang.
            meaning: Yes, for centuries.
          - target: Ja, en later een museum.
            meaning: Yes, and later a museum.
  momu:
    name: MoMu
    scenario: museum
    position: [51.2168, 4.3997]
    note: >-
      The fashion museum sits among designers’ shops on the Nationalestraat. Textiles are fragile, so displays
      change often.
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
        target: Heeft u stukken van Margiela?
        english: Do you have pieces by Margiela?
        responses:
          - target: Veel, maar niet alles staat uit.
            meaning: Many, but not all are out.
          - target: Kijk ook eens in de bibliotheek.
            meaning: Have a look in the library too.
      fashion-academy-building:
        target: Zit de modeacademie in dit gebouw?
        english: Is the fashion academy in this building?
        responses:
          - target: Ja, boven ons.
            meaning: Yes, above us.
          - target: Ja, maar daar mag u niet binnen.
            meaning: Yes, but you can’t go in.
      where-dries-van:
        target: Waar is de winkel van Dries Van Noten?
        english: Where’s Dries Van Noten’s shop?
        responses:
          - target: In het Modepaleis, op de hoek.
            meaning: In the Modepaleis, on the corner.
          - target: Nog geen minuut stappen.
            meaning: Less than a minute’s walk.
  diva:
    name: DIVA
    scenario: museum
    position: [51.2214, 4.3982]
    note: >-
      This museum near the Grote Markt covers diamonds, jewellery and silver. It does not value stones.
    phrases:
      how-brilliant-cut:
        target: Hoe wordt een briljant geslepen?
        english: How is a brilliant cut?
        responses:
          - target: Met diamant op diamant.
            meaning: With diamond on diamond.
          - target: Dat ziet u in het atelier.
            meaning: You’ll see that in the workshop room.
      all-stones-cases:
        target: Zijn alle stenen in de vitrines echt?
        english: Are all the stones in the cases real?
        responses:
          - target: Bij een kopie staat het erbij.
            meaning: Any copy is labelled.
          - target: Deze zeker wel.
            meaning: These certainly are.
      ring-valued:
        target: Kunt u mijn ring laten schatten?
        english: Can you have my ring valued?
        responses:
          - target: Nee, dat doen wij niet.
            meaning: No, we don’t do that.
          - target: Ga naar een erkende juwelier.
            meaning: Go to a certified jeweller.
      where-antwerp-silver:
        target: Waar staat het Antwerpse zilver?
        english: Where’s the Antwerp silver?
        responses:
          - target: In de volgende ruimte.
            meaning: In the next room.
          - target: Zoek het handje als keurmerk.
            meaning: Look for the little hand hallmark.
  middelheimmuseum:
    name: Middelheimmuseum
    scenario: museum
    kind: Sculpture park
    position: [51.1815, 4.4135]
    matchRadiusM: 450
    note: >-
      Sculptures are spread through a large, free park south of the centre. Wear shoes for grass, and do not
      climb on the works.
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
        target: Hoe vind ik de kromme zeilboot?
        english: How do I find the bent sailing boat?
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
          - target: Ja, maar het sluit bij schemer.
            meaning: Yes, but it closes at dusk.
  de-koninck:
    name: De Koninck
    scenario: bar
    kind: Brewery
    position: [51.1995, 4.4163]
    note: >-
      The city brewery’s amber ale is ordered by the name of its round glass, a “bolleke”. The tour is
      self-guided, and food artisans share the site.
    phrases:
      glass-de-koninck:
        target: Een bolleke, alstublieft.
        english: A glass of De Koninck, please.
        responses:
          - target: Komt eraan, vers van het vat.
            meaning: Coming up, fresh from the keg.
          - target: Eentje maar?
            meaning: Just the one?
      why-called-bolleke:
        target: Waarom heet het een bolleke?
        english: Why is it called a bolleke?
        responses:
          - target: Naar het bolle glas.
            meaning: After the round glass.
          - target: Zo zeggen we dat in Antwerpen.
            meaning: That’s what we say in Antwerp.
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
          - target: Over de binnenkoer.
            meaning: Across the courtyard.
          - target: Die is vandaag gesloten.
            meaning: It’s closed today.
  den-engel:
    name: Den Engel
    scenario: brown_cafe
    position: [51.2216, 4.3997]
    note: >-
      This plain old pub stands beside the town hall on the Grote Markt. Councillors, newlyweds and regulars
      all drink the same beer.
    phrases:
      why-clock-say:
        target: Waarom staat de klok op vijf voor twaalf?
        english: Why does the clock say five to twelve?
        responses:
          - target: Dan is er altijd tijd voor nog één.
            meaning: So there’s always time for one more.
          - target: Die staat al jaren stil.
            meaning: It stopped years ago.
      two-bollekes-terrace:
        target: Twee bollekes op het terras bij Brabo, graag.
        english: Two bollekes on the terrace by the Brabo fountain, please.
        responses:
          - target: Zet u, ik kom.
            meaning: Sit down, I’m coming.
          - target: Buiten is het direct afrekenen.
            meaning: Outside you pay straight away.
      serve-yellow-elixir:
        target: Schenkt u het gele elixir van Antwerpen?
        english: Do you serve the yellow Elixir d’Anvers?
        responses:
          - target: Ja, puur of met ijs?
            meaning: Yes, neat or with ice?
          - target: Ja, maar het is straf.
            meaning: Yes, but it’s strong.
      aldermen-come-after:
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
      This ivy-covered tavern beside the cathedral is crammed with statues of saints. It serves Flemish
      standards and abbey beers.
    phrases:
      where-all-these:
        target: Waar komen al die heiligen vandaan?
        english: Where do all these saints come from?
        responses:
          - target: Uit kerken en van rommelmarkten.
            meaning: From churches and flea markets.
          - target: Ze zijn jarenlang verzameld.
            meaning: They were collected over years.
      what-eleventh-commandment:
        target: Wat is het elfde gebod?
        english: What is the eleventh commandment?
        responses:
          - target: Gij zult genieten.
            meaning: Thou shalt enjoy.
          - target: Goed eten en drinken.
            meaning: Eat and drink well.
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
  bakkerij-goossens:
    name: Bakkerij Goossens
    scenario: bakery
    position: [51.2181, 4.4034]
    note: >-
      This tiny nineteenth-century bakery usually has a queue along the pavement. Know your order before you
      reach the door.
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
        target: Heeft u Antwerpse handjes?
        english: Do you have Antwerp hand biscuits?
        responses:
          - target: Ja, in een zakje.
            meaning: Yes, in a bag.
          - target: Nu even niet meer.
            meaning: None left just now.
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
    scenario: restaurant
    kind: Chip shop
    position: [51.2203, 4.3988]
    note: >-
      This busy chip shop off the Grote Markt stays open late. Give the size first, then the sauce; Belgian
      chips are often fried in beef fat.
    phrases:
      small-chips-beef:
        target: Een kleintje met stoofvleessaus, alstublieft.
        english: A small chips with beef stew gravy, please.
        responses:
          - target: Ook mayonaise?
            meaning: Mayonnaise too?
          - target: Erop of apart?
            meaning: On top or separate?
      how-hot-samurai:
        target: Hoe pikant is de samoeraisaus?
        english: How hot is the samurai sauce?
        responses:
          - target: Goed pikant.
            meaning: Properly hot.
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
    scenario: museum
    kind: Church
    position: [51.221, 4.4048]
    note: >-
      Rubens helped decorate this Baroque Jesuit church. It stands on a quiet square, and is closed to
      sightseers during Mass.
    phrases:
      altarpiece-really-swapped:
        target: Kan het altaarstuk echt gewisseld worden?
        english: Can the altarpiece really be swapped?
        responses:
          - target: Ja, met een katrol.
            meaning: Yes, with a pulley.
          - target: Een paar keer per jaar.
            meaning: A few times a year.
      what-happened-rubens:
        target: Wat gebeurde er met de plafonds van Rubens?
        english: What happened to Rubens’s ceilings?
        responses:
          - target: Verbrand na een blikseminslag.
            meaning: They burned after a lightning strike.
          - target: Er zijn enkel schetsen over.
            meaning: Only sketches remain.
      marble-lady-chapel:
        target: Is de marmeren Mariakapel open?
        english: Is the marble Lady Chapel open?
        responses:
          - target: Ja, rechts opzij.
            meaning: Yes, off to the right.
          - target: U mag door het hek kijken.
            meaning: You may look through the gate.
      when-artists-mass:
        target: Wanneer is de artiestenmis?
        english: When is the artists’ Mass?
        responses:
          - target: Op zondag, met muziek.
            meaning: On Sunday, with music.
          - target: Het programma hangt in het portaal.
            meaning: The programme’s in the porch.
  sint-pauluskerk:
    name: Sint-Pauluskerk
    scenario: museum
    kind: Church
    position: [51.224, 4.4013]
    note: >-
      This former Dominican church near the docks is rich in Baroque paintings and carving. Volunteers welcome
      visitors, mainly in the afternoon.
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
        target: Welk schilderij van de rozenkrans is van Rubens?
        english: Which of the rosary paintings is by Rubens?
        responses:
          - target: De Geseling.
            meaning: The Flagellation.
          - target: Dat daar, in de linkerbeuk.
            meaning: That one, in the left aisle.
      caravaggio-copy:
        target: Is de Caravaggio een kopie?
        english: Is the Caravaggio a copy?
        responses:
          - target: Ja, de echte hangt in Wenen.
            meaning: Yes, the real one’s in Vienna.
          - target: Ja, de keizer nam hem mee.
            meaning: Yes, the emperor took it.
      who-saved-art:
        target: Wie redde de kunst bij de brand?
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
      Locals call this very small airport Deurne, after its district. Berchem is the nearest main-line station.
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
          - target: Nee, hij landt gewoon hier.
            meaning: No, it’s landing here as normal.
      where-museum-biplanes:
        target: Waar is het museum met de dubbeldekkers?
        english: Where’s the museum with the biplanes?
        responses:
          - target: In een loods hiernaast.
            meaning: In a hangar next door.
          - target: Dat opent enkel in het weekend.
            meaning: It only opens at weekends.
