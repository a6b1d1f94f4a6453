name: Leiden
countryCode: NL
position: [52.1601, 4.497]
radiusKm: 6
venues:
  rijksmuseum-van-oudheden:
    name: Rijksmuseum van Oudheden
    scenario: museum
    position: [52.1584, 4.4859]
    note: >-
      The national antiquities museum has a complete Egyptian temple in its entrance hall. Its Egyptian
      collection is among the best in Europe.
    phrases:
      how-temple-taffeh:
        target: Hoe is de tempel van Taffeh hier gekomen?
        english: How did the Temple of Taffeh get here?
        responses:
          - target: Als geschenk van Egypte.
            meaning: As a gift from Egypt.
          - target: Steen voor steen, per schip.
            meaning: Stone by stone, by ship.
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
          - target: Die zitten midden in de zaal.
            meaning: They’re seated in the middle of the room.
          - target: Na de eerste hoek.
            meaning: After the first corner.
      where-ommerschans-sword:
        target: Waar ligt het zwaard van Ommerschans?
        english: Where’s the Ommerschans sword?
        responses:
          - target: Boven, bij Nederland.
            meaning: Upstairs, in the Netherlands section.
          - target: Bij de bronstijd.
            meaning: With the Bronze Age.
  naturalis:
    name: Naturalis
    scenario: museum
    position: [52.1648, 4.4731]
    matchRadiusM: 100
    note: >-
      The national natural history museum is a favourite with families. Book a time, and begin at the bottom
      of its terraced staircase.
    phrases:
      which-floor-trix:
        target: Op welke verdieping staat Trix?
        english: Which floor is Trix the T. rex on?
        responses:
          - target: Bij de dino’s, halverwege.
            meaning: With the dinosaurs, halfway up.
          - target: Volg de kinderen maar.
            meaning: Just follow the children.
      those-bones-real:
        target: Zijn die botten echt?
        english: Are those bones real?
        responses:
          - target: Voor het grootste deel.
            meaning: For the most part.
          - target: De schedel daar is een kopie.
            meaning: The skull there is a copy.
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
          - target: Het is er vooral donker.
            meaning: It’s mainly just dark.
          - target: De ijstijd vinden ze leuker.
            meaning: They prefer the Ice Age.
  hortus-botanicus-leiden:
    name: Hortus botanicus Leiden
    scenario: museum
    kind: Garden
    position: [52.157, 4.4845]
    matchRadiusM: 130
    note: >-
      The country’s oldest botanical garden lies behind the university’s Academy Building. Clusius grew some
      of Holland’s first tulips here.
    phrases:
      where-clusius-grow:
        target: Waar kweekte Clusius zijn tulpen?
        english: Where did Clusius grow his tulips?
        responses:
          - target: Vooraan, de tuin is nagemaakt.
            meaning: At the front; the garden’s been recreated.
          - target: Hier, kom in april terug.
            meaning: Here; come back in April.
      giant-water-lily:
        target: Bloeit de reuzenwaterlelie?
        english: Is the giant water lily in flower?
        responses:
          - target: Alleen in de nacht.
            meaning: Only at night.
          - target: In de winter is ze er niet.
            meaning: It isn’t there in winter.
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
  museum-de-lakenhal:
    name: Museum De Lakenhal
    scenario: museum
    position: [52.163, 4.4875]
    note: >-
      The city museum occupies the hall where Leiden’s cloth was inspected. It shows Lucas van Leyden and the
      young Rembrandt.
    phrases:
      where-lucas-van:
        target: Waar hangt het Laatste Oordeel van Lucas van Leyden?
        english: Where’s Lucas van Leyden’s Last Judgement?
        responses:
          - target: Op de begane grond, vrij in de zaal.
            meaning: On the ground floor, free-standing.
          - target: Daar, loop er ook omheen.
            meaning: There; walk round it too.
      early-work-rembrandt:
        target: Heeft u vroeg werk van Rembrandt?
        english: Do you have early work by Rembrandt?
        responses:
          - target: Ja, de Brillenverkoper.
            meaning: Yes, The Spectacles Seller.
          - target: Ja, uit zijn Leidse jaren.
            meaning: Yes, from his Leiden years.
      stew-pot-relief:
        target: Is dat de hutspot van het ontzet?
        english: Is that the stew pot from the relief of Leiden?
        responses:
          - target: Volgens het verhaal wel.
            meaning: So the story goes.
          - target: Ja, van de Spanjaarden.
            meaning: Yes, left by the Spanish.
      how-was-cloth:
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
      Many locals still call this museum of world cultures Volkenkunde. Galleries are arranged by region, and
      address how objects were acquired.
    phrases:
      former-museum-ethnology:
        target: Is dit het vroegere Volkenkunde?
        english: Is this the former Museum of Ethnology?
        responses:
          - target: Ja, alleen de naam is nieuw.
            meaning: Yes, only the name is new.
          - target: Ja, u bent hier goed.
            meaning: Yes, you’re in the right place.
      where-room-buddhas:
        target: Waar is de zaal met de boeddha’s?
        english: Where’s the room with the Buddhas?
        responses:
          - target: Bij Japan.
            meaning: By the Japan gallery.
          - target: Achter Azië, het is er stil.
            meaning: Beyond Asia; it’s quiet there.
      objects-going-back:
        target: Gaan er voorwerpen terug naar Indonesië?
        english: Are objects going back to Indonesia?
        responses:
          - target: Er is al veel teruggegeven.
            meaning: A lot has already been returned.
          - target: Daar loopt onderzoek naar.
            meaning: That’s being researched.
      who-made-big:
        target: Wie maakte de grote totempaal?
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
      This museum of science and medicine occupies an old hospital. The visit starts in a reconstructed
      anatomical theatre.
    phrases:
      when-projection-anatomical:
        target: Wanneer begint de projectie in het anatomisch theater?
        english: When does the projection in the anatomical theatre start?
        responses:
          - target: Om de paar minuten.
            meaning: Every few minutes.
          - target: Nu, ga maar op de tribune staan.
            meaning: Now; go and stand in the tiers.
      where-van-leeuwenhoek:
        target: Waar liggen de microscopen van Van Leeuwenhoek?
        english: Where are Van Leeuwenhoek’s microscopes?
        responses:
          - target: Bij de Gouden Eeuw.
            meaning: In the Golden Age section.
          - target: Hier, ze zijn piepklein.
            meaning: Here; they’re tiny.
      einstein-fountain-pen:
        target: Is dat de vulpen van Einstein?
        english: Is that Einstein’s fountain pen?
        responses:
          - target: Ja, hij gaf hem aan een vriend.
            meaning: Yes, he gave it to a friend.
          - target: Ja, hij kwam vaak in Leiden.
            meaning: Yes, he often came to Leiden.
      huygens-pendulum-clock:
        target: Heeft u een slingerklok van Huygens?
        english: Do you have a Huygens pendulum clock?
        responses:
          - target: Ja, een van de oudste.
            meaning: Yes, one of the oldest.
          - target: Ja, bij zijn lenzen.
            meaning: Yes, by his lenses.
  pieterskerk:
    name: Pieterskerk
    scenario: museum
    kind: Church
    position: [52.1576, 4.4878]
    note: >-
      This vast Gothic church is linked with the Pilgrims, who lived beside it. It is now an events venue, so
      it sometimes closes.
    phrases:
      where-john-robinson:
        target: Waar is de gedenksteen van John Robinson?
        english: Where’s John Robinson’s memorial?
        responses:
          - target: In de doopkapel.
            meaning: In the baptistery.
          - target: Er hangt er ook één buiten.
            meaning: There’s one outside too.
      jan-steen-buried:
        target: Ligt Jan Steen hier begraven?
        english: Is Jan Steen buried here?
        responses:
          - target: Ja, en Boerhaave ook.
            meaning: Yes, and Boerhaave too.
          - target: Ja, ik wijs u de plek.
            meaning: Yes, I’ll show you the spot.
      why-church-no:
        target: Waarom heeft de kerk geen toren?
        english: Why does the church have no tower?
        responses:
          - target: Die is ingestort.
            meaning: It collapsed.
          - target: Hij is nooit herbouwd.
            meaning: It was never rebuilt.
      thanksgiving-service:
        target: Is er hier een dienst met Thanksgiving?
        english: Is there a Thanksgiving service here?
        responses:
          - target: Ja, elk jaar in november.
            meaning: Yes, every November.
          - target: Ja, in het Engels.
            meaning: Yes, in English.
  molenmuseum-de-valk:
    name: Molenmuseum De Valk
    scenario: museum
    kind: Windmill
    position: [52.1645, 4.4863]
    note: >-
      This tall tower mill keeps the miller’s home on its ground floor. Seven levels are linked by steep
      ladders.
    phrases:
      miller-live-bottom:
        target: Woonde de molenaar onder in de molen?
        english: Did the miller live at the bottom of the mill?
        responses:
          - target: Ja, met zijn gezin.
            meaning: Yes, with his family.
          - target: Ja, dit was zijn woonkamer.
            meaning: Yes, this was his living room.
      how-many-lofts:
        target: Hoeveel zolders zijn er?
        english: How many lofts are there?
        responses:
          - target: Zeven in totaal.
            meaning: Seven in all.
          - target: Genoeg voor spierpijn.
            meaning: Enough for sore legs.
      sailcloths-going-today:
        target: Gaan de zeilen er vandaag op?
        english: Are the sailcloths going on today?
        responses:
          - target: Als het blijft waaien.
            meaning: If the wind keeps up.
          - target: Nee, het is windstil.
            meaning: No, there’s no wind.
      was-rembrandt-father:
        target: Was de vader van Rembrandt ook molenaar?
        english: Was Rembrandt’s father a miller too?
        responses:
          - target: Ja, maar niet op deze.
            meaning: Yes, but not at this one.
          - target: Ja, bij de Rijn.
            meaning: Yes, by the Rhine.
  japanmuseum-sieboldhuis:
    name: Japanmuseum SieboldHuis
    scenario: museum
    position: [52.1597, 4.4847]
    note: >-
      The physician Siebold displayed his Japanese collection in this house on the Rapenburg. Upstairs
      exhibitions change regularly.
    phrases:
      why-was-siebold:
        target: Waarom werd Siebold uit Japan verbannen?
        english: Why was Siebold banished from Japan?
        responses:
          - target: Hij had verboden landkaarten.
            meaning: He had forbidden maps.
          - target: Ze zagen hem als spion.
            meaning: They took him for a spy.
      his-own-dog:
        target: Is dat zijn eigen hond?
        english: Is that his own dog?
        responses:
          - target: Ja, dat is Sakura.
            meaning: Yes, that’s Sakura.
          - target: Ja, meegenomen uit Japan.
            meaning: Yes, brought from Japan.
      japanese-prints-show:
        target: Hangen er nu Japanse prenten?
        english: Are there Japanese prints on show now?
        responses:
          - target: Ja, op de bovenverdieping.
            meaning: Yes, on the upper floor.
          - target: Nu is het fotografie.
            meaning: It’s photography at the moment.
      his-plants-still:
        target: Groeien zijn planten nog in Leiden?
        english: Do his plants still grow in Leiden?
        responses:
          - target: Ja, in de Hortus.
            meaning: Yes, in the Hortus.
          - target: Ja, een stuk of tien.
            meaning: Yes, about ten of them.
  burcht-van-leiden:
    name: Burcht van Leiden
    scenario: museum
    kind: Castle
    position: [52.1589, 4.4924]
    note: >-
      A ring wall crowns this artificial mound where two arms of the Rhine meet. It is a free public park,
      reached by steps.
    phrases:
      walk-all-way:
        target: Kun je helemaal rond over de muur?
        english: Can you walk all the way round the wall?
        responses:
          - target: Ja, de trap is binnen.
            meaning: Yes, the stairs are inside.
          - target: Ja, in vijf minuten.
            meaning: Yes, in five minutes.
      hill-man-made:
        target: Is deze heuvel door mensen gemaakt?
        english: Is this hill man-made?
        responses:
          - target: Ja, van klei en zoden.
            meaning: Yes, of clay and turf.
          - target: Natuurlijk, dit is Holland.
            meaning: Of course, this is Holland.
      which-big-church:
        target: Welke grote kerk zie ik daar?
        english: Which big church can I see there?
        responses:
          - target: De Hooglandse Kerk.
            meaning: The Hooglandse Kerk.
          - target: Die verder weg is de Pieterskerk.
            meaning: The one further off is the Pieterskerk.
      why-keys-everything:
        target: Waarom staan overal sleutels op?
        english: Why are there keys on everything?
        responses:
          - target: Dat is het wapen van Leiden.
            meaning: That’s Leiden’s coat of arms.
          - target: Het zijn de sleutels van Petrus.
            meaning: They’re St Peter’s keys.
  leiden-centraal:
    name: Leiden Centraal
    scenario: train_station
    position: [52.1662, 4.4817]
    matchRadiusM: 200
    note: >-
      Most museums are within fifteen minutes’ walk of the centre exit. In spring this is a main changing
      point for Keukenhof.
    phrases:
      keukenhof-bus-leave:
        target: Vertrekt de bus naar de Keukenhof aan deze kant?
        english: Does the Keukenhof bus leave from this side?
        responses:
          - target: Volg de rij maar.
            meaning: Just follow the queue.
          - target: Het park is nu dicht.
            meaning: The park’s closed at present.
      which-exit-naturalis:
        target: Welke uitgang is voor Naturalis?
        english: Which exit is for Naturalis?
        responses:
          - target: De achterkant, langs het ziekenhuis.
            meaning: The back, past the hospital.
          - target: Volg de dinosporen.
            meaning: Follow the dinosaur tracks.
      how-sea-katwijk:
        target: Hoe kom ik aan zee in Katwijk?
        english: How do I get to the sea at Katwijk?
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
    scenario: museum
    position: [52.1703, 4.453]
    note: >-
      A giant seated figure beside the motorway contains a timed walk through the human body. There is a
      minimum age, so check before booking.
    phrases:
      journey-really-start:
        target: Begint de reis echt in de knie?
        english: Does the journey really start in the knee?
        responses:
          - target: Ja, en eindigt in de hersenen.
            meaning: Yes, and ends in the brain.
          - target: Ja, met de roltrap omhoog.
            meaning: Yes, up the escalator.
      child-old-enough:
        target: Is mijn kind oud genoeg voor de reis door de mens?
        english: Is my child old enough for the journey through the body?
        responses:
          - target: Het mag vanaf zes.
            meaning: It’s allowed from six.
          - target: We raden acht jaar aan.
            meaning: We recommend eight.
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
  oudt-leyden:
    name: Oudt Leyden
    scenario: restaurant
    position: [52.1638, 4.485]
    note: >-
      This old pancake house near the station serves on huge Delft-blue plates. One pancake is a meal, whether
      savoury or sweet.
    phrases:
      pancake-whole-meal:
        target: Is één pannenkoek een hele maaltijd?
        english: Is one pancake a whole meal?
        responses:
          - target: Ruim, kijk maar naar de borden.
            meaning: Easily; look at the plates.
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
        target: Hoort stroop ook op een hartige?
        english: Does syrup go on a savoury one too?
        responses:
          - target: Juist op spek!
            meaning: Especially on bacon!
          - target: Probeer eerst een hoekje.
            meaning: Try a corner first.
      churchill-eat:
        target: Heeft Churchill hier gegeten?
        english: Did Churchill eat here?
        responses:
          - target: Dat staat in het gastenboek.
            meaning: It’s in the guest book.
          - target: Ja, vlak na de oorlog.
            meaning: Yes, just after the war.
  leidse-markt:
    name: Leidse Markt
    scenario: market
    position: [52.1582, 4.4915]
    matchRadiusM: 170
    note: >-
      On Wednesdays and Saturdays stalls line both banks of the Nieuwe Rijn. The covered Koornbrug marks the
      middle.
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
      eat-herring-white:
        target: Eet u haring met wittebrood op drie oktober?
        english: Do you eat herring and white bread on the third of October?
        responses:
          - target: Heel Leiden doet dat.
            meaning: All Leiden does.
          - target: Bij mij kan het elke week.
            meaning: At my stall you can every week.
      stalls-continue-past:
        target: Lopen de kramen door na de Koornbrug?
        english: Do the stalls continue past the Koornbrug?
        responses:
          - target: Op zaterdag wel.
            meaning: On Saturdays they do.
          - target: Ja, ook aan de overkant.
            meaning: Yes, on the other bank too.
