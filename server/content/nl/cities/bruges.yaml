name: Bruges
localName: Brugge
countryCode: BE
position: [51.2089, 3.2242]
radiusKm: 16
venues:
  belfort:
    name: Belfort
    englishName: Belfry of Bruges
    kind: Tower
    scenario: attraction
    position: [51.2082, 3.2247]
    note: >-
      The belfry has 366 steps and no lift, and numbers are limited, so book a slot. The stair narrows near the top, where you take turns
      with people coming down.
    phrases:
      next-climb:
        target: Wanneer kunnen we ten vroegste de toren op?
        english: What’s the earliest we can go up the tower?
        responses:
          - target: Binnen een halfuur is er nog plaats.
            meaning: There’s still room in half an hour.
          - target: Vandaag is alles volzet.
            meaning: Everything’s full today.
      how-many-steps:
        target: Hoeveel treden zijn het tot boven?
        english: How many steps is it to the top?
        responses:
          - target: Driehonderdzesenzestig.
            meaning: Three hundred and sixty-six.
          - target: Veel, maar u kunt onderweg rusten.
            meaning: A lot, but you can rest on the way.
      when-carillonneur-play:
        target: Wanneer speelt de beiaardier?
        english: When does the carillonneur play?
        responses:
          - target: Zaterdag in de voormiddag.
            meaning: On Saturday morning.
          - target: Straks pas, wat u nu hoort is de speeltrommel.
            meaning: Not until later; what you hear now is the automatic drum.
      what-was-kept:
        isSmallTalk: true
        target: Wat lag er in de schatkamer?
        english: What was kept in the treasury?
        responses:
          - target: De stadsrechten en het zegel.
            meaning: The city’s charters and seal.
          - target: Het geld van de stad.
            meaning: The city’s money.
      see-sea-top:
        isSmallTalk: true
        target: Zie je van boven de zee?
        english: Can you see the sea from the top?
        responses:
          - target: Bij helder weer de kranen van Zeebrugge.
            meaning: On a clear day, the cranes of Zeebrugge.
          - target: Vandaag niet, het is te grijs.
            meaning: Not today, it’s too grey.
  groeningemuseum:
    name: Groeningemuseum
    englishName: Groeninge Museum
    scenario: museum
    position: [51.2058, 3.2266]
    note: >-
      The home of the Flemish Primitives is set back in a garden off the Dijver. Ask at the “onthaal”, the reception desk, whether the Van
      Eyck you came for is hanging. The detail tempts people close, so keep your hands behind you and use no flash.
    phrases:
      where-madonna-canon:
        target: Waar hangt de Madonna met kanunnik Van der Paele?
        english: Where’s the Madonna with Canon van der Paele?
        responses:
          - target: In een van de eerste zalen.
            meaning: In one of the first rooms.
          - target: Bij de andere Van Eyck.
            meaning: With the other Van Eyck.
      judgement-cambyses-too:
        target: Is het Oordeel van Cambyses te griezelig voor kinderen?
        english: Is The Judgement of Cambyses too frightening for children?
        responses:
          - target: Het is nogal gruwelijk.
            meaning: It’s rather gruesome.
          - target: U kunt die zaal overslaan.
            meaning: You can skip that room.
      anything-bosch-too:
        target: Hebt u ook iets van Bosch?
        english: Do you have anything by Bosch too?
        responses:
          - target: Ja, het Laatste Oordeel.
            meaning: Yes, The Last Judgement.
          - target: Vraag aan het onthaal of het er hangt.
            meaning: Ask at reception whether it’s up.
      portrait-van-eyck:
        isSmallTalk: true
        target: Is dat portret de vrouw van Van Eyck?
        english: Is that portrait Van Eyck’s wife?
        responses:
          - target: Ja, dat is Margareta.
            meaning: Yes, that’s Margareta.
          - target: Ja, het staat op de lijst.
            meaning: Yes, it says so on the frame.
  onze-lieve-vrouwekerk:
    name: Onze-Lieve-Vrouwekerk
    englishName: Church of Our Lady
    kind: Church
    scenario: place_of_worship
    position: [51.2047, 3.2244]
    note: >-
      The nave is free, but Michelangelo’s Madonna and the ducal tombs are in a ticketed section. Ask for the “museumgedeelte” and check
      where tickets are sold before you queue. Visits stop during services, and hats come off at the door.
    phrases:
      need-ticket-michelangelo:
        target: Heb ik een ticket nodig voor de Madonna van Michelangelo?
        english: Do I need a ticket for Michelangelo’s Madonna?
        responses:
          - target: Ja, voor het museumdeel.
            meaning: Yes, for the museum section.
          - target: Ja, alleen het schip is gratis.
            meaning: Yes, only the nave is free.
      where-mary-burgundy:
        target: Waar ligt Maria van Bourgondië?
        english: Where does Mary of Burgundy lie?
        responses:
          - target: In het koor, naast haar vader.
            meaning: In the choir, beside her father’s tomb.
          - target: Onder het vergulde praalgraf.
            meaning: Under the gilded tomb.
      how-little-bridge:
        target: Hoe kom ik bij het bruggetje achter de kerk?
        english: How do I get to the little bridge behind the church?
        responses:
          - target: Langs buiten, rond het koor.
            meaning: Outside, round the choir.
          - target: Langs het Gruuthuse.
            meaning: Past the Gruuthuse.
      tower-all-brick:
        isSmallTalk: true
        target: Is de toren helemaal van baksteen?
        english: Is the tower all brick?
        responses:
          - target: Ja, een van de hoogste ter wereld.
            meaning: Yes, one of the tallest in the world.
          - target: Ja, maar u mag er niet op.
            meaning: Yes, but you can’t go up.
  basiliek-van-het-heilig:
    name: Basiliek van het Heilig Bloed
    englishName: Basilica of the Holy Blood
    kind: Basilica
    scenario: place_of_worship
    position: [51.2082, 3.2268]
    note: >-
      The entrance is in the corner of the Burg, with a dark Romanesque chapel below and a painted one above. Approach the relic in silence
      and without a camera.
    phrases:
      when-relic-shown:
        target: Wanneer wordt de relikwie getoond?
        english: When is the relic shown?
        responses:
          - target: Deze namiddag.
            meaning: This afternoon.
          - target: Na de mis.
            meaning: After Mass.
      go-up-if:
        target: Mag ik naar voren als ik niet katholiek ben?
        english: May I go up if I’m not Catholic?
        responses:
          - target: Zeker, iedereen is welkom.
            meaning: Certainly, everyone’s welcome.
          - target: Ja, even stilstaan volstaat.
            meaning: Yes, a short pause is enough.
      romanesque-chapel-downstairs:
        target: Is de romaanse kapel beneden open?
        english: Is the Romanesque chapel downstairs open?
        responses:
          - target: Ja, het deurtje naast de trap.
            meaning: Yes, the little door by the stairs.
          - target: Nu even niet.
            meaning: Not just now.
      which-day-procession:
        target: Op welke dag is de processie?
        english: Which day is the procession?
        responses:
          - target: Op Hemelvaartsdag.
            meaning: On Ascension Day.
          - target: In het voorjaar, hier is een folder.
            meaning: In spring; here’s a leaflet.
  sint-janshospitaal:
    name: Sint-Janshospitaal
    englishName: St John’s Hospital
    scenario: museum
    position: [51.204, 3.224]
    note: >-
      This medieval hospital shows Memling’s paintings in the building they were made for. Ask about the old pharmacy, which has its own
      door.
    phrases:
      where-shrine-st:
        target: Waar staat het Ursulaschrijn?
        english: Where’s the Shrine of St Ursula?
        responses:
          - target: Bij de kapel.
            meaning: By the chapel.
          - target: Bij de andere werken van Memling.
            meaning: With the other works by Memling.
      visit-old-pharmacy:
        target: Kan ik de oude apotheek bezoeken?
        english: Can I visit the old pharmacy?
        responses:
          - target: Ja, langs de binnentuin.
            meaning: Yes, by way of the courtyard.
          - target: Die is vandaag toe.
            meaning: It’s closed today.
      sick-lie-hall:
        isSmallTalk: true
        target: Lagen de zieken in deze zaal?
        english: Did the sick lie in this hall?
        responses:
          - target: Ja, in lange rijen.
            meaning: Yes, in long rows.
          - target: Ja, de zusters verzorgden hen.
            meaning: Yes, the sisters nursed them.
      memling-paint-hospital:
        isSmallTalk: true
        target: Heeft Memling dit voor het hospitaal geschilderd?
        english: Did Memling paint this for the hospital?
        responses:
          - target: Ja, voor het altaar hier.
            meaning: Yes, for the altar here.
          - target: Nee, dit portret is hier later beland.
            meaning: No, this portrait ended up here later.
  gruuthusemuseum:
    name: Gruuthusemuseum
    englishName: Gruuthuse Museum
    scenario: museum
    position: [51.2051, 3.2249]
    note: >-
      This palace of a wealthy Bruges family is pronounced “KHRUET-hue-zuh”. Buy your ticket in the pavilion in the courtyard before going
      to the door. Ask for the “bidkapel”, and whisper there: it opens straight into the church next door.
    phrases:
      ticket-with-church:
        target: Is er een combiticket met de kerk hiernaast?
        english: Is there a joint ticket with the church next door?
        responses:
          - target: Dat kijk ik even voor u na.
            meaning: I’ll just check that for you.
          - target: Ja, dan ziet u ook de Madonna van Michelangelo.
            meaning: Yes, then you see Michelangelo’s Madonna too.
      where-oratory-overlooking:
        target: Waar is de bidkapel met zicht op de kerk?
        english: Where’s the oratory overlooking the church?
        responses:
          - target: Boven, volg het parcours.
            meaning: Upstairs, follow the route.
          - target: Achter die lage deur.
            meaning: Behind that low door.
      go-balcony-above:
        target: Mag ik op het balkon boven de reien?
        english: May I go on the balcony above the canals?
        responses:
          - target: Ja, helemaal bovenaan.
            meaning: Yes, right at the top.
          - target: Niet als het vriest.
            meaning: Not when it’s freezing.
      what-gruut-exactly:
        isSmallTalk: true
        target: Wat is gruut eigenlijk?
        english: What is gruut, exactly?
        responses:
          - target: Een kruidenmengsel voor bier.
            meaning: A herb mixture for beer.
          - target: Daar werd de familie rijk van.
            meaning: It’s what made the family rich.
      were-those-tapestries:
        isSmallTalk: true
        target: Zijn die wandtapijten in Brugge geweven?
        english: Were those tapestries woven in Bruges?
        responses:
          - target: Deze reeks wel.
            meaning: This series was.
          - target: Dat staat in het boekje.
            meaning: It’s in the booklet.
  stadhuis:
    name: Stadhuis
    localName: Stadhuis van Brugge
    englishName: Bruges City Hall
    kind: Town Hall
    scenario: museum
    position: [51.2082, 3.2274]
    note: >-
      Bruges has been governed from this building for over six centuries. The hall upstairs is still used for weddings, so ask whether the
      “Gotische Zaal” is open before you pay. Let a wedding party have the steps, and keep out of their photographs.
    phrases:
      gothic-hall-free:
        target: Kan ik de Gotische Zaal nu bezoeken?
        english: Can I visit the Gothic Hall now?
        responses:
          - target: Ja, de trap op.
            meaning: Yes, up the stairs.
          - target: Nu niet, er is een trouw bezig.
            meaning: Not now, there’s a wedding going on.
      where-charles-v:
        target: Waar is de schouw van keizer Karel?
        english: Where’s the Charles V fireplace?
        responses:
          - target: Hiernaast, in het Brugse Vrije.
            meaning: Next door, in the Brugse Vrije.
          - target: Daarvoor moet u een andere ingang nemen.
            meaning: You need a different entrance for that.
      what-story-murals:
        isSmallTalk: true
        target: Wat stellen de muurschilderingen voor?
        english: What do the murals show?
        responses:
          - target: De geschiedenis van Brugge.
            meaning: The history of Bruges.
          - target: Onder andere de Guldensporenslag.
            meaning: The Battle of the Golden Spurs, among other things.
      who-statues-front:
        isSmallTalk: true
        target: Wie stellen de beelden op de gevel voor?
        english: Who do the statues on the front represent?
        responses:
          - target: Graven en gravinnen van Vlaanderen.
            meaning: Counts and countesses of Flanders.
          - target: Onderaan staan figuren uit de Bijbel.
            meaning: At the bottom are biblical figures.
  begijnhof-ten-wijngaerde:
    name: Begijnhof Ten Wijngaerde
    englishName: Bruges Beguinage
    kind: Beguinage
    scenario: outdoor_sight
    position: [51.2012, 3.2225]
    matchRadiusM: 110
    note: >-
      The white houses round the green are still homes, so keep silent and stay on the paths. The gates close in the early evening.
    phrases:
      what-time-gate:
        target: Hoe laat gaat de poort dicht?
        english: What time does the gate close?
        responses:
          - target: Om half zeven.
            meaning: At half past six.
          - target: Over een kwartier al, dus wacht niet te lang.
            meaning: In just fifteen minutes, so don’t leave it too long.
      minnewater-lake-near:
        target: Is het Minnewater hier vlakbij?
        english: Is the Minnewater lake near here?
        responses:
          - target: De brug over, dan rechts.
            meaning: Over the bridge, then right.
          - target: Volg de zwanen maar.
            meaning: Just follow the swans.
      beguines-still-live:
        isSmallTalk: true
        target: Wonen hier nog begijnen?
        english: Do beguines still live here?
        responses:
          - target: Nee, al lang niet meer.
            meaning: No, not for a long time.
          - target: Nu wonen hier andere vrouwen.
            meaning: Other women live here now.
      when-daffodils-flower:
        isSmallTalk: true
        target: Wanneer bloeien de narcissen?
        english: When do the daffodils flower?
        responses:
          - target: Rond eind maart.
            meaning: Around the end of March.
          - target: Ze zijn net uitgebloeid.
            meaning: They’ve just finished.
  de-halve-maan:
    name: De Halve Maan
    kind: Brewery
    scenario: bar
    position: [51.2025, 3.2242]
    note: >-
      Book the tour of this family brewery in your language, and tell the guide if steep steps are difficult. Keep your ticket for the glass
      at the end. At the bar, ask for a “Brugse Zot”; the “Straffe Hendrik” is much stronger.
    phrases:
      brugse-zot-draught:
        target: Een Brugse Zot van het vat, alstublieft.
        english: A Brugse Zot on draught, please.
        responses:
          - target: Blond of dubbel?
            meaning: Blond or dubbel?
          - target: Hebt u een bonnetje van de rondleiding?
            meaning: Do you have a voucher from the tour?
      how-strong-straffe:
        target: Hoe zwaar is de Straffe Hendrik?
        english: How strong is the Straffe Hendrik?
        responses:
          - target: De tripel heeft negen graden.
            meaning: The tripel is nine per cent.
          - target: De donkere is nog straffer.
            meaning: The dark one’s even stronger.
      see-beer-pipeline:
        target: Kan ik de bierleiding zien?
        english: Can I see the beer pipeline?
        responses:
          - target: Een stukje, bij de ingang.
            meaning: A bit of it, at the entrance.
          - target: De rest ligt onder de grond.
            meaning: The rest is underground.
      tour-go-up:
        target: Gaat de rondleiding tot op het dak?
        english: Does the tour go up to the roof?
        responses:
          - target: Ja, met veel trapjes.
            meaning: Yes, with lots of steps.
          - target: Als het weer het toelaat.
            meaning: Weather permitting.
  cafe-vlissinghe:
    name: Café Vlissinghe
    scenario: brown_cafe
    position: [51.2121, 3.2316]
    note: >-
      This inn in the quiet Sint-Anna quarter dates from 1515. Order a “pintje” for an ordinary lager, and look into the garden.
    phrases:
      inn-its-own:
        target: Heeft de herberg een eigen bier?
        english: Does the inn have its own beer?
        responses:
          - target: Ja, zal ik er één brengen?
            meaning: Yes, shall I bring one?
          - target: Het vat is juist leeg.
            meaning: The keg’s just run out.
      play-flemish-bowls:
        target: Mogen we in de tuin krulbollen?
        english: May we play Flemish bowls in the garden?
        responses:
          - target: Als de baan vrij is.
            meaning: If the lane’s free.
          - target: Het is te nat vandaag.
            meaning: It’s too wet today.
      really-oldest-inn:
        isSmallTalk: true
        target: Is dit echt de oudste herberg van Brugge?
        english: Is this really the oldest inn in Bruges?
        responses:
          - target: Al meer dan vijf eeuwen.
            meaning: For over five centuries.
          - target: Ja, en er is weinig veranderd.
            meaning: Yes, and little has changed.
      old-stove-still:
        isSmallTalk: true
        target: Brandt die oude stoof nog?
        english: Does that old stove still burn?
        responses:
          - target: In de winter wel.
            meaning: In winter it does.
          - target: Ja, zet u er maar dicht bij.
            meaning: Yes, sit yourself close to it.
  de-garre:
    name: De Garre
    scenario: bar
    position: [51.2085, 3.2261]
    note: >-
      Look for the narrow alley off Breidelstraat, then find a seat, upstairs if need be, and wait to be served. Ask for a “tripel van het
      huis”, which comes with cubes of cheese. It is about eleven per cent, so do not argue when staff stop at three.
    phrases:
      two-house-tripels:
        target: Twee tripels van het huis, alstublieft.
        english: Two house tripels, please.
        responses:
          - target: Ik breng er kaas bij.
            meaning: I’ll bring cheese with them.
          - target: Eerst een tafel zoeken, alstublieft.
            meaning: Find a table first, please.
      table-left-upstairs:
        target: Is er boven nog een tafeltje?
        english: Is there a table left upstairs?
        responses:
          - target: Ga maar eens zien.
            meaning: Go and have a look.
          - target: Alles is volzet.
            meaning: Everything’s full.
      buy-tripel-bottle:
        target: Kan ik de tripel in een fles kopen?
        english: Can I buy the tripel in a bottle?
        responses:
          - target: Ja, in een grote.
            meaning: Yes, a large one.
          - target: Nu alleen van het vat.
            meaning: Only on draught at the moment.
      true-three-limit:
        isSmallTalk: true
        target: Klopt het dat drie het maximum is?
        english: Is it true that three is the limit?
        responses:
          - target: Ja, en dat is genoeg.
            meaning: Yes, and that’s enough.
          - target: Na twee snapt u waarom.
            meaning: After two you’ll see why.
  brugs-beertje:
    name: ’t Brugs Beertje
    scenario: bar
    position: [51.2063, 3.2217]
    note: >-
      This snug beer café lists hundreds of Belgian beers by brewery. Say what you like and let the staff choose; each beer has its own
      glass.
    phrases:
      pick-west-flemish:
        target: Kunt u mij een West-Vlaams bier aanraden?
        english: Can you recommend a West Flemish beer?
        responses:
          - target: Mag het wat zurig zijn?
            meaning: Can it be a bit sour?
          - target: Dan breng ik een oud bruin.
            meaning: Then I’ll bring an old brown ale.
      which-trappist-beers:
        target: Welke trappisten staan er op de bierkaart?
        english: Which Trappist beers are on the beer list?
        responses:
          - target: Bijna alle Belgische.
            meaning: Nearly all the Belgian ones.
          - target: Westvleteren hebben we niet.
            meaning: We don’t have Westvleteren.
      should-yeast-go:
        target: Moet ik de gist mee uitschenken?
        english: Should I pour the yeast in too?
        responses:
          - target: Zoals u wilt.
            meaning: As you like.
          - target: Laat een bodempje in de fles.
            meaning: Leave a little in the bottle.
      aged-orval:
        target: Hebt u een oudere Orval?
        english: Do you have an aged Orval?
        responses:
          - target: Ik kijk eens in de kelder.
            meaning: I’ll look in the cellar.
          - target: Enkel jonge.
            meaning: Only young ones.
  the-chocolate-line:
    name: The Chocolate Line
    kind: Chocolate Shop
    scenario: bakery
    position: [51.2059, 3.2232]
    note: >-
      In Belgium a “praline” is any filled chocolate, and a gift box is a “ballotin”. Give the weight first, then point while the assistant
      fills it. Dominique Persoone’s fillings include savoury surprises, so say if you want only classic ones.
    phrases:
      box-only-daring:
        target: Een doosje met alleen gewaagde smaken, graag.
        english: A box of only the daring flavours, please.
        responses:
          - target: Een kwart kilo?
            meaning: A quarter of a kilo?
          - target: Zal ik ze voor u kiezen?
            meaning: Shall I choose them for you?
      what-strangest-chocolate:
        target: Wat is uw vreemdste praline?
        english: What’s your strangest chocolate?
        responses:
          - target: Die met spek, denk ik.
            meaning: The bacon one, I think.
          - target: Durft u wasabi aan?
            meaning: Do you dare try wasabi?
      sell-gadget-sniffing:
        target: Verkoopt u dat apparaatje om chocolade te snuiven?
        english: Do you sell that gadget for sniffing chocolate?
        responses:
          - target: Ja, met het poeder erbij.
            meaning: Yes, with the powder.
          - target: Het is even uitverkocht.
            meaning: It’s sold out for now.
      cocoa-own-plantation:
        isSmallTalk: true
        target: Komt de cacao van uw eigen plantage?
        english: Is the cocoa from your own plantation?
        responses:
          - target: Voor deze reep wel.
            meaning: For this bar, yes.
          - target: Een deel, uit Mexico.
            meaning: Some of it, from Mexico.
  frietmuseum:
    name: Frietmuseum
    scenario: museum
    position: [51.2113, 3.2237]
    note: >-
      The story of the Belgian chip is told in the medieval Saaihalle. Say “frietjes” here, since “patat” means a potato in Flanders.
    phrases:
      eat-chips-cellar:
        target: Kan ik in de kelder frietjes eten?
        english: Can I eat chips in the cellar?
        responses:
          - target: Ja, na het bezoek.
            meaning: Yes, after your visit.
          - target: Toon uw ticket voor korting.
            meaning: Show your ticket for a discount.
      joint-ticket-chocolate:
        target: Is er een combiticket met het chocolademuseum?
        english: Is there a joint ticket with the chocolate museum?
        responses:
          - target: Ja, dat is voordeliger.
            meaning: Yes, it’s better value.
          - target: Wilt u daar vandaag nog heen?
            meaning: Do you want to go there today?
      why-chips-fried:
        isSmallTalk: true
        target: Waarom worden frieten twee keer gebakken?
        english: Why are chips fried twice?
        responses:
          - target: Eerst gaar, dan krokant.
            meaning: First to cook them, then to crisp them.
          - target: Dat leest u boven.
            meaning: You can read about it upstairs.
      so-chips-belgian:
        isSmallTalk: true
        target: Zijn frieten nu Belgisch of Frans?
        english: So are chips Belgian or French?
        responses:
          - target: Belgisch, natuurlijk!
            meaning: Belgian, of course!
          - target: Daar wordt nog over geruzied.
            meaning: That’s still argued over.
  sint-janshuismolen:
    name: Sint-Janshuismolen
    englishName: St John’s House Mill
    kind: Windmill
    scenario: attraction
    position: [51.2154, 3.2381]
    note: >-
      This wooden post mill opens in the warmer months. The outside stair is almost a ladder: wait until it is clear and come down
      backwards. Ask the “molenaar” before going near the machinery, and stay well away from turning sails.
    phrases:
      should-go-down:
        target: Moet ik achterwaarts de trap af?
        english: Should I go down the steps backwards?
        responses:
          - target: Ja, zoals op een ladder.
            meaning: Yes, as on a ladder.
          - target: Ja, en hou de leuning vast.
            meaning: Yes, and hold the rail.
      other-three-mills:
        target: Zijn de andere drie molens ook open?
        english: Are the other three mills open too?
        responses:
          - target: Nee, enkel deze.
            meaning: No, only this one.
          - target: U kunt er wel langs wandelen.
            meaning: You can walk past them, though.
      mill-ramparts-still:
        isSmallTalk: true
        target: Wordt er in deze molen nog graan gemalen?
        english: Is grain still ground in this mill?
        responses:
          - target: Als er genoeg wind staat.
            meaning: If there’s enough wind.
          - target: Ja, de molenaar is boven.
            meaning: Yes, the miller’s upstairs.
      whole-body-mill:
        isSmallTalk: true
        target: Draait de hele molenkast mee?
        english: Does the whole body of the mill turn?
        responses:
          - target: Ja, rond één paal.
            meaning: Yes, round a single post.
          - target: We zetten hem naar de wind.
            meaning: We set it to face the wind.
  station-brugge:
    name: Station Brugge
    localName: Brugge
    englishName: Bruges Station
    scenario: train_station
    position: [51.1972, 3.2172]
    matchRadiusM: 200
    note: >-
      The Markt is about twenty minutes’ walk from the station. Buy a ticket before boarding, as Belgian trains have no Dutch-style tap-in.
    phrases:
      which-bus-goes:
        target: Welke bus rijdt naar de Markt?
        english: Which bus goes to the Markt?
        responses:
          - target: Neem die naar het centrum.
            meaning: Take the one marked for the centre.
          - target: Te voet is het twintig minuten.
            meaning: It’s twenty minutes on foot.
      return-ghent:
        target: Heen en terug naar Gent, alstublieft.
        english: A return to Ghent, please.
        responses:
          - target: Keert u vandaag terug?
            meaning: Are you coming back today?
          - target: Hebt u een kortingskaart?
            meaning: Do you have a discount card?
      portion-knokke:
        target: Zit ik in het deel voor Knokke?
        english: Am I in the portion for Knokke?
        responses:
          - target: Nee, dit gaat naar Blankenberge.
            meaning: No, this goes to Blankenberge.
          - target: Ja, blijf maar zitten.
            meaning: Yes, stay where you are.
      how-damme:
        target: Hoe geraak ik in Damme?
        english: How do I get to Damme?
        responses:
          - target: Het best met de fiets, langs de vaart.
            meaning: Best by bike, along the canal.
          - target: Met de bus, maar er rijden er niet veel.
            meaning: By bus, but there aren’t many.
