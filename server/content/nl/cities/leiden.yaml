name: Leiden
countryCode: NL
position: [52.1601, 4.497]
radiusKm: 6
venues:
  rijksmuseum-van-oudheden:
    name: Rijksmuseum van Oudheden
    englishName: National Museum of Antiquities
    scenario: museum
    position: [52.1584, 4.4859]
    note: >-
      Locals shorten the national antiquities museum to “Oudheden”. You may walk into the Egyptian temple in the entrance hall, but keep
      your hands off the stone. Ask for a floor plan, and tell an attendant if children would rather avoid the mummies.
    phrases:
      where-mummies:
        target: Waar liggen de mummies?
        english: Where are the mummies?
        responses:
          - target: Beneden, bij Egypte.
            meaning: Downstairs, in the Egypt galleries.
          - target: Verderop, ook die van dieren.
            meaning: Further on, the animal ones too.
      looking-statues-maya:
        target: Ik zoek de beelden van Maya en Merit.
        english: I’m looking for the statues of Maya and Merit.
        responses:
          - target: Die staan midden in de zaal.
            meaning: They’re in the middle of the room.
          - target: Meteen om de hoek.
            meaning: Just round the corner.
      where-ommerschans-sword:
        target: Waar ligt het zwaard van Ommerschans?
        english: Where’s the Ommerschans sword?
        responses:
          - target: Boven, bij Nederland.
            meaning: Upstairs, in the Netherlands section.
          - target: Bij de bronstijd.
            meaning: With the Bronze Age.
      how-temple-taffeh:
        isSmallTalk: true
        target: Hoe is de tempel van Taffeh hier gekomen?
        english: How did the Temple of Taffeh get here?
        responses:
          - target: Als geschenk van Egypte.
            meaning: As a gift from Egypt.
          - target: Steen voor steen, per schip.
            meaning: Stone by stone, by ship.
  naturalis:
    name: Naturalis
    scenario: museum
    position: [52.1648, 4.4731]
    matchRadiusM: 100
    note: >-
      Book a time at the national natural history museum, then work up its terraced staircase. Ask for “Trix” to find the T. rex. The
      researchers in the LiveScience hall expect questions, so let children ask their own.
    phrases:
      which-floor-trix:
        target: Op welke verdieping staat Trix?
        english: Which floor is Trix the T. rex on?
        responses:
          - target: Bij de dino’s, halverwege.
            meaning: With the dinosaurs, halfway up.
          - target: Volg de kinderen maar.
            meaning: Just follow the children.
      ask-researchers-something:
        target: Kunnen we de onderzoekers iets vragen?
        english: Can we ask the researchers something?
        responses:
          - target: Ja, beneden in de open zaal.
            meaning: Yes, downstairs in the open hall.
          - target: Straks is er een praatje.
            meaning: There’s a talk later.
      gallery-about-death:
        target: Is de zaal over de dood geschikt voor kleuters?
        english: Is the gallery about death suitable for small children?
        responses:
          - target: Ja hoor, het is er alleen wat donker.
            meaning: Yes, it’s just a bit dark.
          - target: Kan wel, maar de ijstijd vinden ze leuker.
            meaning: It’s all right, but they prefer the Ice Age.
      those-bones-real:
        isSmallTalk: true
        target: Zijn die botten echt?
        english: Are those bones real?
        responses:
          - target: Voor het grootste deel.
            meaning: For the most part.
          - target: De schedel daar is een kopie.
            meaning: The skull there is a copy.
  hortus-botanicus-leiden:
    name: Hortus botanicus Leiden
    englishName: Leiden Botanical Garden
    kind: Garden
    scenario: outdoor_sight
    position: [52.157, 4.4845]
    matchRadiusM: 130
    note: >-
      Go through the gate of the Academy Building on the Rapenburg and ask for “de Hortus”. Staff at the desk will tell you what is in
      flower. Shut glasshouse doors behind you, pick nothing, and keep clear of graduation parties by the entrance.
    phrases:
      giant-water-lily:
        target: Bloeit de reuzenwaterlelie?
        english: Is the giant water lily in flower?
        responses:
          - target: Ja, maar de bloem gaat pas in de avond open.
            meaning: Yes, but the flower doesn’t open until evening.
          - target: Nee, in de winter staat die er niet.
            meaning: No, it isn’t there in winter.
      how-japanese-garden:
        target: Hoe kom ik bij de Japanse tuin?
        english: How do I get to the Japanese garden?
        responses:
          - target: Achter de rode muur.
            meaning: Behind the red wall.
          - target: Langs de singel naar links.
            meaning: Left along the moat.
      cut-through-observatory:
        target: Kan ik doorsteken naar de sterrenwacht?
        english: Can I cut through to the observatory?
        responses:
          - target: Ja, achter in de tuin.
            meaning: Yes, at the back of the garden.
          - target: Het hek is vandaag op slot.
            meaning: The gate’s locked today.
      where-clusius-grow:
        isSmallTalk: true
        target: Waar kweekte Clusius zijn tulpen?
        english: Where did Clusius grow his tulips?
        responses:
          - target: Vooraan, de tuin is nagemaakt.
            meaning: At the front; the garden’s been recreated.
          - target: Hier, kom in april terug.
            meaning: Here; come back in April.
  museum-de-lakenhal:
    name: Museum De Lakenhal
    scenario: museum
    position: [52.163, 4.4875]
    note: >-
      Cross the walled forecourt of the old cloth hall to reach the desk. Ask for the “Laatste Oordeel”, Lucas van Leyden’s altarpiece, and
      walk round to see its back. The old and new wings join confusingly, so take a plan.
    phrases:
      where-lucas-van:
        target: Waar vind ik het Laatste Oordeel van Lucas van Leyden?
        english: Where do I find Lucas van Leyden’s Last Judgement?
        responses:
          - target: Op de begane grond, midden in de zaal.
            meaning: On the ground floor, in the middle of the room.
          - target: Daar, bekijk ook de achterkant.
            meaning: There; look at the back too.
      early-work-rembrandt:
        target: Heeft u vroeg werk van Rembrandt?
        english: Do you have early work by Rembrandt?
        responses:
          - target: Ja, de Brillenverkoper.
            meaning: Yes, The Spectacles Seller.
          - target: Ja, uit zijn Leidse jaren.
            meaning: Yes, from his Leiden years.
      stew-pot-relief:
        isSmallTalk: true
        target: Is dat de hutspotketel van Leidens Ontzet?
        english: Is that the stew pot from the relief of Leiden?
        responses:
          - target: Volgens het verhaal wel.
            meaning: So the story goes.
          - target: Ja, van de Spanjaarden.
            meaning: Yes, left by the Spanish.
      how-was-cloth:
        isSmallTalk: true
        target: Hoe werd het laken gekeurd?
        english: How was the cloth inspected?
        responses:
          - target: Goed laken kreeg een loodje.
            meaning: Good cloth got a lead seal.
          - target: Dat ziet u boven in de oude hal.
            meaning: You’ll see upstairs in the old hall.
  wereldmuseum-leiden:
    name: Wereldmuseum Leiden
    scenario: museum
    position: [52.163, 4.4825]
    matchRadiusM: 100
    note: >-
      If a passer-by looks blank, ask for “Volkenkunde”, the museum’s old name. Galleries are arranged by region, so name the one you want
      at the desk. Many objects are sacred to their makers; keep quiet in the Buddha room and do not pose as the statues.
    phrases:
      where-room-buddhas:
        target: Waar is de zaal met de boeddha’s?
        english: Where’s the room with the Buddhas?
        responses:
          - target: Bij Japan.
            meaning: By the Japan gallery.
          - target: Helemaal achter in de afdeling Azië.
            meaning: Right at the back of the Asia section.
      former-museum-ethnology:
        target: Is dit het vroegere Volkenkunde?
        english: Is this the former Museum of Ethnology?
        responses:
          - target: Ja, alleen de naam is nieuw.
            meaning: Yes, only the name is new.
          - target: Ja hoor, u zit hier goed.
            meaning: Yes, you’re in the right place.
      objects-going-back:
        isSmallTalk: true
        target: Gaan er voorwerpen terug naar Indonesië?
        english: Are objects going back to Indonesia?
        responses:
          - target: Er is al veel teruggegeven.
            meaning: A lot has already been returned.
          - target: Daar loopt onderzoek naar.
            meaning: That’s being researched.
      who-made-big:
        isSmallTalk: true
        target: Wie heeft de grote totempaal gemaakt?
        english: Who made the big totem pole?
        responses:
          - target: Kunstenaars uit Canada.
            meaning: Artists from Canada.
          - target: De namen staan ernaast.
            meaning: The names are beside it.
  rijksmuseum-boerhaave:
    name: Rijksmuseum Boerhaave
    scenario: museum
    position: [52.1615, 4.4888]
    note: >-
      Say “BOOR-haa-vuh” when asking the way to this science museum in an old hospital. Begin in the anatomical theatre, and wait for the
      projection to finish before crossing it. Ask an attendant for Van Leeuwenhoek’s microscopes, which are small enough to miss.
    phrases:
      when-projection-anatomical:
        target: Wanneer begint de projectie in het anatomisch theater?
        english: When does the projection in the anatomical theatre start?
        responses:
          - target: Om de paar minuten.
            meaning: Every few minutes.
          - target: Nu, ga maar op de tribune staan.
            meaning: Now; go and stand on one of the tiers.
      where-van-leeuwenhoek:
        target: Waar liggen de microscopen van Van Leeuwenhoek?
        english: Where are Van Leeuwenhoek’s microscopes?
        responses:
          - target: Bij de Gouden Eeuw.
            meaning: In the Golden Age section.
          - target: Hier, ze zijn piepklein.
            meaning: Here; they’re tiny.
      huygens-pendulum-clock:
        target: Heeft u een slingerklok van Huygens?
        english: Do you have a Huygens pendulum clock?
        responses:
          - target: Ja, een van de oudste.
            meaning: Yes, one of the oldest.
          - target: Ja, bij zijn lenzen.
            meaning: Yes, by his lenses.
      hands-on-exhibits:
        target: Waar kunnen kinderen zelf proefjes doen?
        english: Where can children do experiments themselves?
        responses:
          - target: Buiten, in de binnentuin.
            meaning: Outside, in the courtyard.
          - target: In bijna elke zaal staat wel iets.
            meaning: There’s something in almost every room.
      einstein-fountain-pen:
        isSmallTalk: true
        target: Is dat de vulpen van Einstein?
        english: Is that Einstein’s fountain pen?
        responses:
          - target: Ja, hij gaf hem aan een vriend.
            meaning: Yes, he gave it to a friend.
          - target: Ja, hij kwam vaak in Leiden.
            meaning: Yes, he often came to Leiden.
  pieterskerk:
    name: Pieterskerk
    englishName: St Peter’s Church
    kind: Church
    scenario: place_of_worship
    position: [52.1576, 4.4878]
    note: >-
      This Gothic church is now an events venue, so ask “Is de kerk vandaag open?” before you pay. For the Pilgrims, who lived beside it,
      ask for John Robinson’s memorial. The almshouse opposite is lived in, so look quietly.
    phrases:
      open-between-events:
        target: Kan ik de kerk in, of is er een evenement?
        english: Can I go into the church, or is there an event on?
        responses:
          - target: Komt u maar, de kassa is hier.
            meaning: Come on in, the ticket desk is here.
          - target: Vandaag niet, er zijn tentamens.
            meaning: Not today, there are university exams.
      where-john-robinson:
        target: Waar is de gedenksteen van John Robinson?
        english: Where’s John Robinson’s memorial?
        responses:
          - target: In de doopkapel.
            meaning: In the baptistery.
          - target: Er hangt er ook één buiten.
            meaning: There’s one outside too.
      thanksgiving-service:
        target: Is er hier een dienst met Thanksgiving?
        english: Is there a Thanksgiving service here?
        responses:
          - target: Ja, elk jaar in november.
            meaning: Yes, every November.
          - target: Ja, in het Engels.
            meaning: Yes, in English.
      jan-steen-buried:
        isSmallTalk: true
        target: Ligt Jan Steen hier begraven?
        english: Is Jan Steen buried here?
        responses:
          - target: Ja, en Boerhaave ook.
            meaning: Yes, and Boerhaave too.
          - target: Ja, ik wijs u de plek.
            meaning: Yes, I’ll show you the spot.
      why-church-no:
        isSmallTalk: true
        target: Waarom heeft de kerk geen toren?
        english: Why does the church have no tower?
        responses:
          - target: Die is ingestort.
            meaning: It collapsed.
          - target: Die is na een instorting nooit herbouwd.
            meaning: It was never rebuilt after it collapsed.
  molenmuseum-de-valk:
    name: Molenmuseum De Valk
    englishName: De Valk Windmill Museum
    kind: Windmill
    scenario: museum
    position: [52.1645, 4.4863]
    note: >-
      Start in the miller’s home on the ground floor, then climb the ladders through seven levels. Leave bulky bags at the desk, and follow
      the signs for the way up and down. Always descend facing the ladder.
    phrases:
      ladders-with-child:
        target: Zijn de trappen in de molen te doen met een kind?
        english: Are the ladders in the mill manageable with a child?
        responses:
          - target: Ja, als u er vlak onder blijft.
            meaning: Yes, if you stay just below them.
          - target: Voor een peuter zijn ze te steil.
            meaning: They’re too steep for a toddler.
      sailcloths-going-today:
        target: Gaan de zeilen er vandaag op?
        english: Are the sailcloths going on today?
        responses:
          - target: Als het blijft waaien.
            meaning: If the wind keeps up.
          - target: Nee, het is windstil.
            meaning: No, there’s no wind.
      miller-live-bottom:
        isSmallTalk: true
        target: Woonde de molenaar onder in de molen?
        english: Did the miller live at the bottom of the mill?
        responses:
          - target: Ja, met zijn gezin.
            meaning: Yes, with his family.
          - target: Ja, dit was zijn woonkamer.
            meaning: Yes, this was his living room.
      how-many-lofts:
        isSmallTalk: true
        target: Hoeveel zolders zijn er?
        english: How many lofts are there?
        responses:
          - target: Zeven in totaal.
            meaning: Seven in all.
          - target: Genoeg om spierpijn van te krijgen.
            meaning: Enough for sore legs.
      was-rembrandt-father:
        isSmallTalk: true
        target: Was de vader van Rembrandt ook molenaar?
        english: Was Rembrandt’s father a miller too?
        responses:
          - target: Ja, maar niet op deze molen.
            meaning: Yes, but not at this mill.
          - target: Ja, bij de Rijn.
            meaning: Yes, by the Rhine.
  japanmuseum-sieboldhuis:
    name: Japanmuseum SieboldHuis
    englishName: Siebold House
    scenario: museum
    position: [52.1597, 4.4847]
    note: >-
      The physician Siebold displayed his Japanese collection in this canal house. Ask at the desk for the introductory film and what is on
      upstairs, where exhibitions change. Prints fade easily, so check before photographing them.
    phrases:
      japanese-prints-show:
        target: Hangen er nu Japanse prenten?
        english: Are there Japanese prints on show now?
        responses:
          - target: Ja, op de bovenverdieping.
            meaning: Yes, on the upper floor.
          - target: Nu is het fotografie.
            meaning: It’s photography at the moment.
      why-was-siebold:
        isSmallTalk: true
        target: Waarom werd Siebold uit Japan verbannen?
        english: Why was Siebold banished from Japan?
        responses:
          - target: Hij had verboden landkaarten.
            meaning: He had forbidden maps.
          - target: Ze zagen hem als spion.
            meaning: They took him for a spy.
      his-own-dog:
        isSmallTalk: true
        target: Is dat zijn eigen hond?
        english: Is that his own dog?
        responses:
          - target: Ja, dat is Sakura.
            meaning: Yes, that’s Sakura.
          - target: Ja, meegenomen uit Japan.
            meaning: Yes, brought from Japan.
      his-plants-still:
        isSmallTalk: true
        target: Groeien zijn planten nog in Leiden?
        english: Do his plants still grow in Leiden?
        responses:
          - target: Ja, in de Hortus.
            meaning: Yes, in the Hortus.
          - target: Ja, een stuk of tien.
            meaning: Yes, about ten of them.
  burcht-van-leiden:
    name: Burcht van Leiden
    englishName: Leiden Castle
    kind: Castle
    scenario: outdoor_sight
    position: [52.1589, 4.4924]
    note: >-
      Ask for “de Burcht” and look for the gate with the lion, off the Nieuwstraat. There is no ticket desk: climb the steps and walk round
      inside the ring wall. Hold children’s hands on the walkway, and take your litter down with you.
    phrases:
      walk-all-way:
        target: Kun je over de muur helemaal rondlopen?
        english: Can you walk all the way round the wall?
        responses:
          - target: Ja, de trap is binnen.
            meaning: Yes, the stairs are inside.
          - target: Ja, in vijf minuten.
            meaning: Yes, in five minutes.
      hill-man-made:
        isSmallTalk: true
        target: Is deze heuvel door mensen gemaakt?
        english: Is this hill man-made?
        responses:
          - target: Ja, van klei en zoden.
            meaning: Yes, of clay and turf.
          - target: Natuurlijk, dit is Holland.
            meaning: Of course, this is Holland.
      which-big-church:
        isSmallTalk: true
        target: Welke grote kerk zie ik daar?
        english: Which big church can I see there?
        responses:
          - target: De Hooglandse Kerk.
            meaning: The Hooglandse Kerk.
          - target: Die daar in de verte is de Pieterskerk.
            meaning: The one further off is the Pieterskerk.
      why-keys-everything:
        isSmallTalk: true
        target: Waarom zie je hier overal sleutels?
        english: Why do you see keys everywhere here?
        responses:
          - target: Dat is het wapen van Leiden.
            meaning: That’s Leiden’s coat of arms.
          - target: Het zijn de sleutels van Petrus.
            meaning: They’re St Peter’s keys.
  leiden-centraal:
    name: Leiden Centraal
    englishName: Leiden Central Station
    scenario: train_station
    position: [52.1662, 4.4817]
    matchRadiusM: 200
    note: >-
      Take the “centrum” exit for most museums, and the hospital side for Naturalis. In spring, book Keukenhof before you arrive and ask the
      stewards where its bus leaves. Tap out at the gates before changing to a bus.
    phrases:
      keukenhof-bus-leave:
        target: Vertrekt de bus naar de Keukenhof aan deze kant?
        english: Does the Keukenhof bus leave from this side?
        responses:
          - target: Ja, u ziet de rij al staan.
            meaning: Yes, you can see the queue already.
          - target: Die rijdt nu niet, het park is dicht.
            meaning: It isn’t running now; the park’s closed.
      which-exit-naturalis:
        target: Welke uitgang moet ik hebben voor Naturalis?
        english: Which exit is for Naturalis?
        responses:
          - target: Die aan de achterkant, langs het ziekenhuis.
            meaning: The back, past the hospital.
          - target: Volg de dinosporen.
            meaning: Follow the dinosaur tracks.
      how-sea-katwijk:
        target: Hoe kom ik bij het strand van Katwijk?
        english: How do I get to the beach at Katwijk?
        responses:
          - target: Met de bus, een half uur.
            meaning: By bus, half an hour.
          - target: Fietsen kan ook prima.
            meaning: Cycling’s fine too.
      see-tulips-haarlem:
        target: Zie ik tulpen vanuit de trein naar Haarlem?
        english: Will I see tulips from the Haarlem train?
        responses:
          - target: In april, aan beide kanten.
            meaning: In April, on both sides.
          - target: Daar is het te vroeg voor.
            meaning: It’s too early for that.
  corpus:
    name: Corpus
    scenario: attraction
    position: [52.1703, 4.453]
    note: >-
      A giant seated figure beside the motorway contains a timed walk through the human body. There is a minimum age, so check before
      booking.
    phrases:
      child-old-enough:
        target: Is mijn kind oud genoeg voor de reis door de mens?
        english: Is my child old enough for the journey through the body?
        responses:
          - target: Het mag vanaf zes jaar.
            meaning: It’s allowed from age six.
          - target: We raden het aan vanaf acht jaar.
            meaning: We recommend it from age eight.
      floor-move-heart:
        target: Beweegt de vloer bij het hart?
        english: Does the floor move at the heart?
        responses:
          - target: Een beetje, houd u vast.
            meaning: A little; hold on.
          - target: Zeg het als u snel misselijk wordt.
            meaning: Tell us if you get queasy easily.
      jump-tongue:
        target: Mogen we op de tong springen?
        english: May we jump on the tongue?
        responses:
          - target: Ja, die veert mee.
            meaning: Yes, it’s springy.
          - target: Rustig lopen, graag.
            meaning: Walk calmly, please.
      journey-really-start:
        isSmallTalk: true
        target: Begint de reis echt in de knie?
        english: Does the journey really start in the knee?
        responses:
          - target: Ja, en u eindigt in de hersenen.
            meaning: Yes, and you end up in the brain.
          - target: Ja, met de roltrap omhoog.
            meaning: Yes, up the escalator.
  oudt-leyden:
    name: Oudt Leyden
    scenario: restaurant
    position: [52.1638, 4.485]
    note: >-
      One pancake here fills a huge Delft-blue plate, so order it as your whole meal. Say “hartig” for savoury or “zoet” for sweet. Add the
      “stroop”, syrup, yourself; the Dutch put it on bacon too.
    phrases:
      pancake-whole-meal:
        target: Is één pannenkoek een hele maaltijd?
        english: Is one pancake a whole meal?
        responses:
          - target: Zeker, kijk maar hoe groot de borden zijn.
            meaning: Certainly; look how big the plates are.
          - target: Voor de meeste mensen wel.
            meaning: For most people, yes.
      leiden-cheese:
        target: Kan ik er één met Leidse kaas krijgen?
        english: Can I have one with Leiden cheese?
        responses:
          - target: Ja, die is met komijn.
            meaning: Yes, that has cumin in it.
          - target: Vandaag alleen met gewone kaas.
            meaning: Only with ordinary cheese today.
      syrup-go-savoury:
        target: Hoort er ook stroop op een hartige pannenkoek?
        english: Does syrup go on a savoury pancake too?
        responses:
          - target: Juist op spek!
            meaning: Especially on bacon!
          - target: Probeer eerst een hoekje.
            meaning: Try a corner first.
      churchill-eat:
        isSmallTalk: true
        target: Heeft Churchill hier gegeten?
        english: Did Churchill eat here?
        responses:
          - target: Ja, hij staat in het gastenboek.
            meaning: Yes, he’s in the guest book.
          - target: Ja, vlak na de oorlog.
            meaning: Yes, just after the war.
  leidse-markt:
    name: Leidse Markt
    englishName: Leiden Market
    scenario: market
    position: [52.1582, 4.4915]
    matchRadiusM: 170
    note: >-
      On Wednesdays and Saturdays stalls line both banks of the Nieuwe Rijn, and the covered Koornbrug is the place to meet. Ask to taste
      “Leidse kaas”, the cumin cheese. Walk your bike, and eat herring under cover, as the gulls snatch it.
    phrases:
      farmhouse-cheese-stamped:
        target: Heeft u boerenkaas met de sleutels erop?
        english: Do you have the farmhouse cheese stamped with the keys?
        responses:
          - target: Ja, die met de rode korst.
            meaning: Yes, the one with the red rind.
          - target: Alleen die uit de fabriek.
            meaning: Only the factory one.
      what-need-hutspot:
        target: Wat heb ik nodig voor hutspot?
        english: What do I need for hutspot?
        responses:
          - target: Aardappels, wortels en uien.
            meaning: Potatoes, carrots and onions.
          - target: Neem deze zak, alles zit erin.
            meaning: Take this bag, it’s all in there.
      stalls-continue-past:
        target: Lopen de kramen door na de Koornbrug?
        english: Do the stalls continue past the Koornbrug?
        responses:
          - target: Op zaterdag wel.
            meaning: On Saturdays they do.
          - target: Ja, ook aan de overkant.
            meaning: Yes, on the other bank too.
      eat-herring-white:
        isSmallTalk: true
        target: Eet u haring met wittebrood op drie oktober?
        english: Do you eat herring and white bread on the third of October?
        responses:
          - target: Heel Leiden doet dat.
            meaning: All Leiden does.
          - target: Bij mij kan het elke week.
            meaning: At my stall you can every week.
