name: Groningen
countryCode: NL
position: [53.2194, 6.5665]
radiusKm: 14
venues:
  martinitoren:
    name: Martinitoren
    scenario: museum
    kind: Tower
    position: [53.2193, 6.5682]
    note: >-
      Locals call their tower the Old Grey One. Get your ticket before you go to the door, and say “Moi”, the
      local hello and goodbye.
    phrases:
      where-buy-ticket:
        target: Waar koop ik een kaartje voor de Martinitoren?
        english: Where do I buy a ticket for the Martini Tower?
        responses:
          - target: Online of in het Forum.
            meaning: Online or in the Forum.
          - target: Niet hier bij het draaihek.
            meaning: Not here at the turnstile.
      climb-spire:
        target: Kan ik tot de spits klimmen?
        english: Can I climb to the spire?
        responses:
          - target: Nee, tot ruim de helft.
            meaning: No, just over halfway.
          - target: Alleen tot de omloop.
            meaning: Only to the gallery.
      why-called-old:
        target: Waarom heet hij de oude grijze?
        english: Why is it called the Old Grey One?
        responses:
          - target: Door de kleur van de steen.
            meaning: Because of the colour of the stone.
          - target: Zo noemen Groningers hem liefkozend.
            meaning: It’s Groningen’s pet name for it.
      those-bullet-holes:
        target: Zijn dat kogelgaten in de klok?
        english: Are those bullet holes in the bell?
        responses:
          - target: Ja, van de bevrijding.
            meaning: Yes, from the liberation.
          - target: Ja, uit april vijfenveertig.
            meaning: Yes, from April 1945.
  groninger-museum:
    name: Groninger Museum
    scenario: museum
    position: [53.2123, 6.566]
    note: >-
      This brightly coloured museum sits in the canal opposite the station. Its pavilions were each designed
      by a different architect.
    phrases:
      work-de-ploeg:
        target: Hangt er werk van De Ploeg?
        english: Is there work by the De Ploeg group on show?
        responses:
          - target: Ja, in een eigen zaal.
            meaning: Yes, in its own room.
          - target: Nu maar een paar stukken.
            meaning: Only a few pieces just now.
      what-golden-tower:
        target: Wat zit er in de gouden toren?
        english: What’s in the golden tower?
        responses:
          - target: Die is als depot gebouwd.
            meaning: It was built as the store.
          - target: Daar kunt u niet in.
            meaning: You can’t go in there.
      mosaic-staircase-mendini:
        target: Is de mozaïektrap van Mendini?
        english: Is the mosaic staircase by Mendini?
        responses:
          - target: Ja, net als het gebouw.
            meaning: Yes, like the building.
          - target: Ja, daar begint alles.
            meaning: Yes, everything starts there.
      below-water-level:
        target: Lopen we hier onder de waterspiegel?
        english: Are we below water level here?
        responses:
          - target: Bijna, kijk maar door het raam.
            meaning: Almost; look through the window.
          - target: Ja, het is weleens ondergelopen.
            meaning: Yes, it has flooded before.
  forum-groningen:
    name: Forum Groningen
    scenario: museum
    kind: Cultural centre
    position: [53.2189, 6.5703]
    note: >-
      This ten-storey public building holds the library, cinemas and the tourist desk. Anyone may ride the
      escalators to the roof.
    phrases:
      forum-roof-free:
        target: Is het dak van het Forum vrij toegankelijk?
        english: Is the Forum roof free to enter?
        responses:
          - target: Ja, blijf de roltrappen volgen.
            meaning: Yes, keep following the escalators.
          - target: Vanavond is er film op het dak.
            meaning: There’s a film on the roof tonight.
      which-floor-comics:
        target: Op welke etage is het stripmuseum?
        english: Which floor is the comics museum on?
        responses:
          - target: Op de zesde.
            meaning: On the sixth.
          - target: Boven, daar heeft u een kaartje voor nodig.
            meaning: Upstairs; you need a ticket for it.
      sit-read-without:
        target: Mag ik hier zitten lezen zonder pas?
        english: May I sit and read here without a card?
        responses:
          - target: Ja, zo lang u wilt.
            meaning: Yes, as long as you like.
          - target: Alleen voor lenen moet u lid zijn.
            meaning: You only need membership to borrow.
      film-shown-subtitles:
        target: Draait de film met ondertitels?
        english: Is the film shown with subtitles?
        responses:
          - target: Ja, Nederlandse.
            meaning: Yes, Dutch ones.
          - target: Deze heeft Engelse ondertitels.
            meaning: This one has English subtitles.
  station-groningen:
    name: Station Groningen
    localName: Groningen
    scenario: train_station
    position: [53.2108, 6.5644]
    matchRadiusM: 220
    note: >-
      The old booking hall has a richly decorated ceiling. Regional and national trains have different
      operators, so tap out and in when you change.
    phrases:
      hall-ceiling-made:
        target: Is het plafond van de hal van papier?
        english: Is the hall ceiling made of paper?
        responses:
          - target: Ja, van geperst papier.
            meaning: Yes, papier mâché.
          - target: Ja, het was jaren verstopt.
            meaning: Yes, it was hidden for years.
      which-bus-goes:
        target: Welke bus gaat naar de boot naar Schiermonnikoog?
        english: Which bus goes to the Schiermonnikoog ferry?
        responses:
          - target: Die naar Lauwersoog.
            meaning: The one to Lauwersoog.
          - target: Hij sluit aan op de boot.
            meaning: It connects with the boat.
      how-travel-leer:
        target: Hoe reis ik naar Leer in Duitsland?
        english: How do I travel to Leer in Germany?
        responses:
          - target: Ik kijk of het trein of bus is.
            meaning: I’ll check whether it’s a train or a bus.
          - target: Neem uw paspoort mee.
            meaning: Take your passport.
      what-white-horse:
        target: Wat is dat witte paard voor het station?
        english: What’s that white horse outside the station?
        responses:
          - target: Het paard van ome Loeks.
            meaning: Uncle Loeks’s horse.
          - target: Dat komt uit een Gronings liedje.
            meaning: It’s from a Groningen song.
  vismarkt:
    name: Vismarkt
    scenario: market
    position: [53.2171, 6.564]
    matchRadiusM: 120
    note: >-
      The food market fills the long square in front of the old corn exchange several days a week. Groningers
      are people of few words, which is not rudeness.
    phrases:
      groningen-deep-fried:
        target: Een eierbal, alstublieft.
        english: A Groningen deep-fried egg ball, please.
        responses:
          - target: Hij is nog heet.
            meaning: It’s still hot.
          - target: Die haalt u bij de snackbar.
            meaning: You get those at the snack bar.
      dried-sausage-cloves:
        target: Heeft u droge worst met kruidnagel?
        english: Do you have dried sausage with cloves?
        responses:
          - target: Ja, echte Groninger.
            meaning: Yes, the real Groningen kind.
          - target: Hard of nog wat zacht?
            meaning: Hard or still a bit soft?
      shrimps-zoutkamp:
        target: Zijn de garnalen uit Zoutkamp?
        english: Are the shrimps from Zoutkamp?
        responses:
          - target: Ja, van het wad.
            meaning: Yes, from the Wadden Sea.
          - target: Gepeld of ongepeld?
            meaning: Peeled or unpeeled?
      which-groningen-spice:
        target: Welke Groninger koek is met sukade?
        english: Which Groningen spice cake has candied peel?
        responses:
          - target: Deze met het groene etiket.
            meaning: This one with the green label.
          - target: Ik heb alleen nog gember.
            meaning: I only have ginger left.
  prinsentuin:
    name: Prinsentuin
    scenario: museum
    kind: Garden
    position: [53.2217, 6.569]
    note: >-
      This walled Renaissance garden lies behind the Prinsenhof. It is free, with hedge tunnels, roses and a
      sundial over the gate.
    phrases:
      how-read-sundial:
        target: Hoe lees ik de zonnewijzer boven de poort?
        english: How do I read the sundial over the gate?
        responses:
          - target: Kijk waar de schaduw valt.
            meaning: See where the shadow falls.
          - target: Hij kent geen zomertijd.
            meaning: It doesn’t do summer time.
      tea-kiosk-open:
        target: Is de theeschenkerij open?
        english: Is the tea kiosk open?
        responses:
          - target: Bij droog weer.
            meaning: In dry weather.
          - target: Pas in de lente weer.
            meaning: Not until spring.
      what-letters-hedge:
        target: Wat betekenen de letters in de heg?
        english: What do the letters in the hedge mean?
        responses:
          - target: Het zijn initialen van een stadhouder en zijn vrouw.
            meaning: They’re the initials of a stadtholder and his wife.
          - target: Van bovenaf ziet u ze beter.
            meaning: You see them better from above.
      walk-through-hedge:
        target: Mag ik door de loofgangen lopen?
        english: May I walk through the hedge tunnels?
        responses:
          - target: Ja, maar zonder fiets.
            meaning: Yes, but without a bike.
          - target: Ze worden nu gesnoeid.
            meaning: They’re being clipped now.
  prinsenhof:
    name: Prinsenhof
    scenario: hotel
    position: [53.2211, 6.5693]
    note: >-
      This hotel occupies a former religious house and stadtholders’ court behind the Martini church. No two
      rooms are alike.
    phrases:
      hear-carillon-room:
        target: Hoor ik het carillon op mijn kamer?
        english: Will I hear the carillon in my room?
        responses:
          - target: Overdag wel.
            meaning: In the daytime, yes.
          - target: Aan de tuinkant minder.
            meaning: Less on the garden side.
      grand-cafe-old:
        target: Is het grand café in de oude kerk?
        english: Is the grand café in the old church?
        responses:
          - target: Ja, links van de receptie.
            meaning: Yes, to the left of reception.
          - target: Ja, daar is ook het ontbijt.
            meaning: Yes, breakfast is there too.
      room-under-beams:
        target: Heeft u een kamer onder de balken?
        english: Do you have a room under the beams?
        responses:
          - target: Ja, let wel op uw hoofd.
            meaning: Yes, but mind your head.
          - target: De zolder is volgeboekt.
            meaning: The attic’s fully booked.
      drive-martinikerkhof:
        target: Mag ik met de auto het Martinikerkhof op?
        english: May I drive on to the Martinikerkhof?
        responses:
          - target: Alleen om uit te laden.
            meaning: Only to unload.
          - target: Wij parkeren hem voor u.
            meaning: We’ll park it for you.
  de-drie-gezusters:
    name: De Drie Gezusters
    scenario: bar
    position: [53.218, 6.5677]
    note: >-
      This maze of linked bars on the Grote Markt is a student institution. Agree where to meet before you
      split up.
    phrases:
      where-revolving-bar:
        target: Waar is de draaiende bar?
        english: Where’s the revolving bar?
        responses:
          - target: Verder naar achteren.
            meaning: Further back.
          - target: Die gaat later pas open.
            meaning: It doesn’t open until later.
      how-many-bars:
        target: Hoeveel bars zitten hier aan elkaar?
        english: How many bars are joined together here?
        responses:
          - target: Ik ben de tel kwijt.
            meaning: I’ve lost count.
          - target: Meer dan u vanavond haalt.
            meaning: More than you’ll manage tonight.
      groningen-really-no:
        target: Heeft Groningen echt geen sluitingstijd?
        english: Does Groningen really have no closing time?
        responses:
          - target: Klopt, we kiezen zelf.
            meaning: That’s right, we choose.
          - target: Wij gaan door tot het leeg is.
            meaning: We go on until it’s empty.
      how-back-grote:
        target: Hoe kom ik terug bij de Grote Markt?
        english: How do I get back to the Grote Markt?
        responses:
          - target: Trap af en twee keer rechts.
            meaning: Downstairs and right twice.
          - target: Loop maar achter mij aan.
            meaning: Just follow me.
  universiteitsmuseum:
    name: Universiteitsmuseum
    scenario: museum
    position: [53.2184, 6.5627]
    note: >-
      The university’s small museum hides down a passage off the Oude Kijk in ’t Jatstraat. It includes
      anatomical specimens, which are not for everyone.
    phrases:
      where-aletta-jacobs:
        target: Waar is de kamer van Aletta Jacobs?
        english: Where’s the Aletta Jacobs room?
        responses:
          - target: Boven, met haar bureau.
            meaning: Upstairs, with her desk.
          - target: Ik wijs u de trap.
            meaning: I’ll show you the stairs.
      first-little-electric:
        target: Staat hier het eerste elektrische wagentje?
        english: Is the first little electric car here?
        responses:
          - target: Ja, van professor Stratingh.
            meaning: Yes, Professor Stratingh’s.
          - target: Ja, het is maar een model.
            meaning: Yes, it’s only a model.
      skip-anatomy-room:
        target: Kan ik de anatomische zaal overslaan?
        english: Can I skip the anatomy room?
        responses:
          - target: Ja, neem de andere deur.
            meaning: Yes, take the other door.
          - target: Natuurlijk, dat doen er meer.
            meaning: Of course, others do too.
      anything-feringa-nobel:
        target: Is er iets over de Nobelprijs van Feringa?
        english: Is there anything on Feringa’s Nobel Prize?
        responses:
          - target: Ja, over zijn piepkleine autootje.
            meaning: Yes, on his tiny molecular car.
          - target: Niet in deze opstelling.
            meaning: Not in this display.
  synagoge-groningen:
    name: Synagoge Groningen
    scenario: museum
    kind: Synagogue
    position: [53.2149, 6.5653]
    note: >-
      This Moorish-style synagogue stands in the old Jewish quarter on the Folkingestraat. Part is still used
      for worship, so it closes to visitors on the Sabbath.
    phrases:
      need-wear-skullcap:
        target: Moet ik een keppeltje op?
        english: Do I need to wear a skullcap?
        responses:
          - target: Mannen graag, hier ligt er één.
            meaning: Men, please; here’s one.
          - target: In dit deel hoeft het niet.
            meaning: There’s no need in this part.
      was-laundry-after:
        target: Was dit na de oorlog een wasserij?
        english: Was this a laundry after the war?
        responses:
          - target: Ja, ruim twintig jaar.
            meaning: Yes, for over twenty years.
          - target: Ja, het was bijna gesloopt.
            meaning: Yes, it was nearly demolished.
      see-ritual-bath:
        target: Kan ik het rituele bad zien?
        english: Can I see the ritual bath?
        responses:
          - target: Met een rondleiding wel.
            meaning: On a tour, yes.
          - target: Dat ligt in het pand hiernaast.
            meaning: It’s in the building next door.
      why-style-moorish:
        target: Waarom is de stijl Moors?
        english: Why is the style Moorish?
        responses:
          - target: Om niet op een kerk te lijken.
            meaning: So as not to look like a church.
          - target: Dat was toen de mode.
            meaning: It was the fashion then.
  groningen-airport-eelde:
    name: Groningen Airport Eelde
    scenario: airport
    position: [53.125, 6.583]
    matchRadiusM: 1000
    note: >-
      This small regional airport lies south of the city in Drenthe. Flights are few, so arrange onward
      transport in advance.
    phrases:
      how-eelde-city:
        target: Hoe kom ik van Eelde naar de stad?
        english: How do I get from Eelde to the city?
        responses:
          - target: Met de bus, soms met een overstap.
            meaning: By bus, sometimes with a change.
          - target: Een taxi moet u bellen.
            meaning: You have to ring for a taxi.
      terminal-open-between:
        target: Is de terminal open tussen de vluchten?
        english: Is the terminal open between flights?
        responses:
          - target: Overdag meestal.
            meaning: Usually, in the daytime.
          - target: Niet in de nacht.
            meaning: Not at night.
      those-small-planes:
        target: Zijn die kleine toestellen lesvliegtuigen?
        english: Are those small planes trainers?
        responses:
          - target: Ja, van de vliegschool.
            meaning: Yes, from the flying school.
          - target: De meeste, ze oefenen landingen.
            meaning: Most are; they’re practising landings.
      bus-assen-too:
        target: Gaat er ook een bus naar Assen?
        english: Is there a bus to Assen too?
        responses:
          - target: Via een overstap.
            meaning: With a change.
          - target: Met de taxi bent u er sneller.
            meaning: You’ll be there sooner by taxi.
  martinikerk:
    name: Martinikerk
    scenario: museum
    kind: Church
    position: [53.2195, 6.569]
    note: >-
      The city’s oldest church has a celebrated Baroque organ and painted choir. It opens to visitors mainly
      in summer.
    phrases:
      schnitger-work-organ:
        target: Heeft Schnitger aan dit orgel gebouwd?
        english: Did Schnitger work on this organ?
        responses:
          - target: Ja, vader en zoon.
            meaning: Yes, father and son.
          - target: Ja, maar delen zijn nog ouder.
            meaning: Yes, but parts are older still.
      were-paintings-under:
        target: Zaten de schilderingen onder de kalk?
        english: Were the paintings under whitewash?
        responses:
          - target: Ja, eeuwen achtereen.
            meaning: Yes, for centuries on end.
          - target: Ja, daardoor zijn ze bewaard.
            meaning: Yes, that’s how they survived.
      into-tower-church:
        target: Kom ik via de kerk in de toren?
        english: Can I get into the tower from the church?
        responses:
          - target: Nee, die ingang is buiten.
            meaning: No, that entrance is outside.
          - target: Nee, de toren is van de stad.
            meaning: No, the tower belongs to the city.
      st-martin-day:
        target: Wordt Sint Maarten hier gevierd?
        english: Is St Martin’s Day celebrated here?
        responses:
          - target: Ja, op elf november.
            meaning: Yes, on the eleventh of November.
          - target: Ja, met lampionnen.
            meaning: Yes, with paper lanterns.
