name: Groningen
countryCode: NL
position: [53.2194, 6.5665]
radiusKm: 14
venues:
  martinitoren:
    name: Martinitoren
    englishName: Martini Tower
    kind: Tower
    scenario: attraction
    position: [53.2193, 6.5682]
    note: >-
      Locals call their tower the Old Grey One. Get your ticket before you go to the door, and say “Moi”, the local hello and goodbye.
    phrases:
      where-buy-ticket:
        target: Waar koop ik een kaartje voor de Martinitoren?
        english: Where do I buy a ticket for the Martini Tower?
        responses:
          - target: Online of in het Forum.
            meaning: Online or in the Forum.
          - target: Niet hier, u moet bij het Forum zijn.
            meaning: Not here; you need the Forum.
      climb-spire:
        target: Kan ik tot de spits klimmen?
        english: Can I climb to the spire?
        responses:
          - target: Nee, tot iets over de helft.
            meaning: No, just over halfway.
          - target: Alleen tot de omloop.
            meaning: Only to the gallery.
      why-called-old:
        isSmallTalk: true
        target: Waarom wordt de toren de oude grijze genoemd?
        english: Why is the tower called the Old Grey One?
        responses:
          - target: Door de kleur van de steen.
            meaning: Because of the colour of the stone.
          - target: Dat is hier gewoon zijn bijnaam.
            meaning: That’s just its nickname here.
      those-bullet-holes:
        isSmallTalk: true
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
      You enter this bright museum from the footbridge opposite the station; cyclists cross it fast. The galleries are down the mosaic
      staircase, in pavilions by different architects. Ask at the desk which are open, and for “De Ploeg”, the local painters.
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
        isSmallTalk: true
        target: Is de mozaïektrap van Mendini?
        english: Is the mosaic staircase by Mendini?
        responses:
          - target: Ja, net als het gebouw.
            meaning: Yes, like the building.
          - target: Ja, en daar begint ook de route.
            meaning: Yes, and the route starts there too.
      below-water-level:
        isSmallTalk: true
        target: Lopen we hier onder de waterspiegel?
        english: Are we below water level here?
        responses:
          - target: Bijna, kijk maar door het raam.
            meaning: Almost; look through the window.
          - target: Ja, het is weleens ondergelopen.
            meaning: Yes, it has flooded before.
  forum-groningen:
    name: Forum Groningen
    kind: Cultural Centre
    scenario: attraction
    position: [53.2189, 6.5703]
    note: >-
      Walk straight in and ride the escalators to the roof; only the cinemas and exhibitions need tickets. The tourist desk on the ground
      floor is the place to ask about the Martinitoren. The upper floors are a library, so talk softly there.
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
      The old booking hall has a richly decorated ceiling. Regional and national trains have different operators, so tap out and in when you
      change.
    phrases:
      which-bus-goes:
        target: Welke bus gaat naar de boot naar Schiermonnikoog?
        english: Which bus goes to the Schiermonnikoog ferry?
        responses:
          - target: Die naar Lauwersoog.
            meaning: The one to Lauwersoog.
          - target: Die daar, hij sluit aan op de boot.
            meaning: That one; it connects with the boat.
      how-travel-leer:
        target: Hoe kom ik in Leer, in Duitsland?
        english: How do I get to Leer in Germany?
        responses:
          - target: Ik kijk even of er een trein of een bus rijdt.
            meaning: I’ll check whether it’s a train or a bus.
          - target: Via Winschoten, en neem uw paspoort mee.
            meaning: Via Winschoten, and take your passport.
      hall-ceiling-made:
        isSmallTalk: true
        target: Is het plafond van de hal van papier?
        english: Is the hall ceiling made of paper?
        responses:
          - target: Ja, van papier-maché.
            meaning: Yes, papier mâché.
          - target: Ja, het zat jarenlang achter een verlaagd plafond.
            meaning: Yes, it was behind a false ceiling for years.
      what-white-horse:
        isSmallTalk: true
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
      Greet the stallholders with “Moi” and say plainly what you want. Groningers are people of few words, which is not rudeness. Ask to
      taste the “droge worst”, dried sausage with cloves, and watch for bikes along the edges of the square.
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
        target: Komen de garnalen uit Zoutkamp?
        english: Are the shrimps from Zoutkamp?
        responses:
          - target: Ja, van het wad.
            meaning: Yes, from the Wadden Sea.
          - target: Ja, wilt u ze gepeld of ongepeld?
            meaning: Yes. Would you like them peeled or unpeeled?
      which-groningen-spice:
        target: In welke Groninger koek zit sukade?
        english: Which Groningen spice cake has candied peel?
        responses:
          - target: In deze, met het groene etiket.
            meaning: This one with the green label.
          - target: Ik heb alleen nog gember.
            meaning: I only have ginger left.
  prinsentuin:
    name: Prinsentuin
    englishName: Prince’s Garden
    kind: Garden
    scenario: outdoor_sight
    position: [53.2217, 6.569]
    note: >-
      Enter this walled Renaissance garden by the gate with the sundial, leaving your bike outside. Keep to the paths between the clipped
      hedges. In fine weather, ask whether the “theeschenkerij” is serving tea.
    phrases:
      tea-kiosk-open:
        target: Is de theeschenkerij open?
        english: Is the tea kiosk open?
        responses:
          - target: Bij droog weer.
            meaning: In dry weather.
          - target: Pas in de lente weer.
            meaning: Not until spring.
      walk-through-hedge:
        target: Mag ik door de loofgangen lopen?
        english: May I walk through the hedge tunnels?
        responses:
          - target: Ja, maar zonder fiets.
            meaning: Yes, but without a bike.
          - target: Ze worden nu gesnoeid.
            meaning: They’re being clipped now.
      how-read-sundial:
        isSmallTalk: true
        target: Hoe lees ik de zonnewijzer boven de poort?
        english: How do I read the sundial over the gate?
        responses:
          - target: Kijk waar de schaduw valt.
            meaning: See where the shadow falls.
          - target: U kijkt naar de schaduw, maar hij geeft geen zomertijd aan.
            meaning: You look at the shadow, but it doesn’t show summer time.
      what-letters-hedge:
        isSmallTalk: true
        target: Wat betekenen de letters in de heg?
        english: What do the letters in the hedge mean?
        responses:
          - target: Het zijn initialen van een stadhouder en zijn vrouw.
            meaning: They’re the initials of a stadtholder and his wife.
          - target: Dat zijn initialen, van bovenaf ziet u het beter.
            meaning: They’re initials; you see it better from above.
  prinsenhof:
    name: Prinsenhof
    scenario: hotel
    position: [53.2211, 6.5693]
    note: >-
      This hotel occupies a former religious house and stadtholders’ court. No two rooms are alike, so ask at reception about steps, low
      beams and the sound of the Martini bells. If you are driving, ask for directions first, as the centre restricts cars.
    phrases:
      room-under-beams:
        target: Heeft u een kamer onder de balken?
        english: Do you have a room under the beams?
        responses:
          - target: Ja, let wel op uw hoofd.
            meaning: Yes, but mind your head.
          - target: De zolder is volgeboekt.
            meaning: The attic’s fully booked.
      hear-carillon-room:
        target: Hoor ik het carillon op mijn kamer?
        english: Will I hear the carillon in my room?
        responses:
          - target: Overdag wel.
            meaning: In the daytime, yes.
          - target: Aan de tuinkant minder.
            meaning: Less on the garden side.
      drive-martinikerkhof:
        target: Mag ik met de auto het Martinikerkhof op?
        english: May I drive on to the Martinikerkhof?
        responses:
          - target: Alleen om uit te laden.
            meaning: Only to unload.
          - target: Wij parkeren hem voor u.
            meaning: We’ll park it for you.
      grand-cafe-old:
        isSmallTalk: true
        target: Is het grand café in de oude kerk?
        english: Is the grand café in the old church?
        responses:
          - target: Ja, links van de receptie.
            meaning: Yes, to the left of reception.
          - target: Ja, daar is ook het ontbijt.
            meaning: Yes, breakfast is there too.
  de-drie-gezusters:
    name: De Drie Gezusters
    scenario: bar
    position: [53.218, 6.5677]
    note: >-
      This maze of linked bars on the Grote Markt is a student institution. Agree where to meet before you split up.
    phrases:
      where-revolving-bar:
        target: Waar is de draaiende bar?
        english: Where’s the revolving bar?
        responses:
          - target: Verder naar achteren.
            meaning: Further back.
          - target: Die gaat later pas open.
            meaning: It doesn’t open until later.
      how-back-grote:
        target: Hoe kom ik terug bij de Grote Markt?
        english: How do I get back to the Grote Markt?
        responses:
          - target: Trap af en twee keer rechts.
            meaning: Downstairs and right twice.
          - target: Loop maar achter mij aan.
            meaning: Just follow me.
      how-many-bars:
        isSmallTalk: true
        target: Hoeveel bars zitten hier aan elkaar?
        english: How many bars are joined together here?
        responses:
          - target: Ik ben de tel kwijt.
            meaning: I’ve lost count.
          - target: Te veel voor één avond.
            meaning: Too many for one night.
      groningen-really-no:
        isSmallTalk: true
        target: Heeft Groningen echt geen sluitingstijd?
        english: Does Groningen really have no closing time?
        responses:
          - target: Klopt, dat bepalen we zelf.
            meaning: That’s right, we decide for ourselves.
          - target: Wij gaan door tot het leeg is.
            meaning: We go on until it’s empty.
  universiteitsmuseum:
    name: Universiteitsmuseum
    englishName: University Museum
    scenario: museum
    position: [53.2184, 6.5627]
    note: >-
      Look for the passage off the Oude Kijk in ’t Jatstraat, and ask at the desk for the Aletta Jacobs room. Say if you would rather skip
      the “anatomische zaal”. Its specimens are human remains, so ask before taking photographs.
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
          - target: Ja, maar het is een schaalmodel.
            meaning: Yes, but it’s a scale model.
      skip-anatomy-room:
        target: Kan ik de anatomische zaal overslaan?
        english: Can I skip the anatomy room?
        responses:
          - target: Ja, neem de andere deur.
            meaning: Yes, take the other door.
          - target: Natuurlijk, dat doen wel meer mensen.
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
    englishName: Groningen Synagogue
    kind: Synagogue
    scenario: place_of_worship
    position: [53.2149, 6.5653]
    note: >-
      Part of this Moorish-style synagogue is still used for worship, so do not plan a visit on the Sabbath. Volunteers welcome questions
      and may offer a tour. Men should ask for a “keppeltje”, a skullcap, before entering the prayer area.
    phrases:
      need-wear-skullcap:
        target: Moet ik een keppeltje op?
        english: Do I need to wear a skullcap?
        responses:
          - target: Mannen wel, u kunt er hier eentje pakken.
            meaning: Men do; you can take one here.
          - target: In dit deel hoeft het niet.
            meaning: There’s no need in this part.
      see-ritual-bath:
        target: Kan ik het rituele bad zien?
        english: Can I see the ritual bath?
        responses:
          - target: Met een rondleiding wel.
            meaning: On a tour, yes.
          - target: Dat ligt in het pand hiernaast.
            meaning: It’s in the building next door.
      was-laundry-after:
        isSmallTalk: true
        target: Was dit na de oorlog een wasserij?
        english: Was this a laundry after the war?
        responses:
          - target: Ja, ruim twintig jaar.
            meaning: Yes, for over twenty years.
          - target: Ja, het was bijna gesloopt.
            meaning: Yes, it was nearly demolished.
      why-style-moorish:
        isSmallTalk: true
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
      This small regional airport lies south of the city in Drenthe. Flights are few, so arrange onward transport in advance.
    phrases:
      how-eelde-city:
        target: Hoe kom ik van Eelde naar de stad?
        english: How do I get from Eelde to the city?
        responses:
          - target: Met de bus, soms met een overstap.
            meaning: By bus, sometimes with a change.
          - target: Met een taxi, maar die moet u wel bellen.
            meaning: By taxi, but you have to ring for one.
      terminal-open-between:
        target: Is de terminal open tussen de vluchten?
        english: Is the terminal open between flights?
        responses:
          - target: Overdag meestal.
            meaning: Usually, in the daytime.
          - target: Ja, alleen niet midden in de nacht.
            meaning: Yes, just not in the middle of the night.
      bus-assen-too:
        target: Gaat er ook een bus naar Assen?
        english: Is there a bus to Assen too?
        responses:
          - target: Ja, maar dan moet u overstappen.
            meaning: Yes, but you have to change.
          - target: Met de taxi bent u er sneller.
            meaning: You’ll be there sooner by taxi.
      those-small-planes:
        isSmallTalk: true
        target: Zijn die kleine toestellen lesvliegtuigen?
        english: Are those small planes trainers?
        responses:
          - target: Ja, van de vliegschool.
            meaning: Yes, from the flying school.
          - target: De meeste, ze oefenen landingen.
            meaning: Most are; they’re practising landings.
  martinikerk:
    name: Martinikerk
    englishName: St Martin’s Church
    kind: Church
    scenario: place_of_worship
    position: [53.2195, 6.569]
    note: >-
      The church and its tower have separate entrances and tickets, so say whether you want the “kerk” or the “toren”. Ask the volunteers if
      the painted choir is open. If the Baroque organ is being played, sit and listen rather than talk.
    phrases:
      choir-open:
        target: Mag ik ook het koor in om de schilderingen te zien?
        english: May I go into the choir to see the paintings too?
        responses:
          - target: Ja, loopt u maar door naar achteren.
            meaning: Yes, just walk through to the back.
          - target: Nee, daar is nu een bijeenkomst.
            meaning: No, there’s a meeting in there now.
      into-tower-church:
        target: Kom ik via de kerk in de toren?
        english: Can I get into the tower from the church?
        responses:
          - target: Nee, die ingang is buiten.
            meaning: No, that entrance is outside.
          - target: Nee, daar heeft u een apart kaartje voor nodig.
            meaning: No, you need a separate ticket for that.
      schnitger-work-organ:
        isSmallTalk: true
        target: Heeft Schnitger aan dit orgel gewerkt?
        english: Did Schnitger work on this organ?
        responses:
          - target: Ja, vader en zoon.
            meaning: Yes, father and son.
          - target: Ja, maar delen zijn nog ouder.
            meaning: Yes, but parts are older still.
      were-paintings-under:
        isSmallTalk: true
        target: Zaten de schilderingen onder de kalk?
        english: Were the paintings under whitewash?
        responses:
          - target: Ja, eeuwenlang.
            meaning: Yes, for centuries.
          - target: Ja, daardoor zijn ze bewaard.
            meaning: Yes, that’s how they survived.
      st-martin-day:
        isSmallTalk: true
        target: Wordt Sint Maarten hier gevierd?
        english: Is St Martin’s Day celebrated here?
        responses:
          - target: Ja, op elf november.
            meaning: Yes, on the eleventh of November.
          - target: Ja, met lampionnen.
            meaning: Yes, with paper lanterns.
