name: Maastricht
countryCode: NL
position: [50.8514, 5.691]
radiusKm: 12
venues:
  basiliek-van-sint-servaas:
    name: Basiliek van Sint Servaas
    scenario: museum
    kind: Basilica
    position: [50.8488, 5.6872]
    note: >-
      The basilica on the Vrijthof is built over the grave of the country’s first bishop. Visitors enter round
      the side, through the cloister.
    phrases:
      where-shrine-st:
        target: Waar staat de Noodkist?
        english: Where’s the shrine of St Servatius?
        responses:
          - target: In de schatkamer.
            meaning: In the treasury.
          - target: Door de kruisgang, dan ziet u het.
            meaning: Through the cloister, then you’ll see it.
      go-servatius-grave:
        target: Mag ik naar het graf van Servaas?
        english: May I go to Servatius’s grave?
        responses:
          - target: Ja, in de crypte.
            meaning: Yes, in the crypt.
          - target: Tot aan het hekje.
            meaning: As far as the little gate.
      big-bell-garden:
        target: Is die grote klok in de tuin de Grameer?
        english: Is that big bell in the garden the Grameer?
        responses:
          - target: Ja, de oude.
            meaning: Yes, the old one.
          - target: Ja, dat betekent grootmoeder.
            meaning: Yes, it means grandmother.
      when-next-pilgrimage:
        target: Wanneer is de volgende Heiligdomsvaart?
        english: When’s the next pilgrimage of the relics?
        responses:
          - target: Die is om de zeven jaar.
            meaning: It’s every seven years.
          - target: Dat duurt nog even.
            meaning: Not for a while yet.
  basiliek-van-onze-lieve:
    name: Basiliek van Onze-Lieve-Vrouw
    scenario: museum
    kind: Basilica
    position: [50.8474, 5.6935]
    note: >-
      Locals drop into the chapel by the entrance to light a candle to the Star of the Sea. The church beyond
      is very dark, so give your eyes time.
    phrases:
      where-lady-star:
        target: Waar is de Sterre der Zee?
        english: Where’s Our Lady, Star of the Sea?
        responses:
          - target: In de kapel bij de ingang.
            meaning: In the chapel by the entrance.
          - target: Waar alle kaarsjes branden.
            meaning: Where all the candles are burning.
      light-candle-someone:
        target: Mag ik een kaarsje voor iemand opsteken?
        english: May I light a candle for someone?
        responses:
          - target: Ja, het geld kan in de bus.
            meaning: Yes, the money goes in the box.
          - target: Zet het maar waar plek is.
            meaning: Put it wherever there’s room.
      light-choir-go:
        target: Kan het licht in het koor aan?
        english: Can the light in the choir go on?
        responses:
          - target: Ik vraag het de koster.
            meaning: I’ll ask the sexton.
          - target: Alleen tijdens de mis.
            meaning: Only during Mass.
      why-front-look:
        target: Waarom lijkt de voorkant op een burcht?
        english: Why does the front look like a fortress?
        responses:
          - target: Dat is het romaanse westwerk.
            meaning: That’s the Romanesque westwork.
          - target: Zo bouwde men duizend jaar geleden.
            meaning: That’s how they built a thousand years ago.
  boekhandel-dominicanen:
    name: Boekhandel Dominicanen
    scenario: museum
    kind: Bookshop
    position: [50.8502, 5.6897]
    note: >-
      This Gothic church is now a working bookshop with a café in the choir. Entry is free; keep the stairs
      clear when taking photos.
    phrases:
      go-up-into:
        target: Mag ik boven in de stalen boekenkast?
        english: May I go up into the steel bookcase?
        responses:
          - target: Ja, daar ziet u de gewelven.
            meaning: Yes, you can see the vaults from there.
          - target: Ja, er is ook een lift.
            meaning: Yes, there’s a lift too.
      english-books-about:
        target: Heeft u Engelse boeken over Maastricht?
        english: Do you have English books about Maastricht?
        responses:
          - target: Op de tafel vooraan.
            meaning: On the table at the front.
          - target: Alleen een fotoboek.
            meaning: Only a photo book.
      where-painting-thomas:
        target: Waar is de schildering van Thomas van Aquino?
        english: Where’s the painting of Thomas Aquinas?
        responses:
          - target: Op de noordmuur.
            meaning: On the north wall.
          - target: Daar, ze is erg vervaagd.
            meaning: There; it’s very faded.
      was-really-bike:
        target: Was dit echt een fietsenstalling?
        english: Was this really a bike shed?
        responses:
          - target: Ja, jarenlang.
            meaning: Yes, for years.
          - target: Ja, en we vierden er carnaval.
            meaning: Yes, and we held carnival in it.
  bonnefanten:
    name: Bonnefanten
    scenario: museum
    position: [50.8425, 5.702]
    note: >-
      Aldo Rossi’s museum on the Maas has a tower like a silver rocket. One long staircase links medieval
      carving and contemporary art.
    phrases:
      what-show-dome:
        target: Wat is er in de koepel te zien?
        english: What’s on show in the dome?
        responses:
          - target: Eén grote installatie.
            meaning: One large installation.
          - target: Die wordt nu ingericht.
            meaning: It’s being set up now.
      where-jan-van:
        target: Waar staan de beelden van Jan van Steffeswert?
        english: Where are Jan van Steffeswert’s carvings?
        responses:
          - target: Bij de oude kunst.
            meaning: With the old art.
          - target: Eerste etage, bij het houtsnijwerk.
            meaning: First floor, with the woodcarving.
      brueghel-show:
        target: Hangt er een Brueghel?
        english: Is there a Brueghel on show?
        responses:
          - target: Ja, van de zoon.
            meaning: Yes, by the son.
          - target: Ik kijk of hij op zaal is.
            meaning: I’ll see whether it’s on display.
      where-name-bonnefanten:
        target: Waar komt de naam Bonnefanten vandaan?
        english: Where does the name Bonnefanten come from?
        responses:
          - target: Van een oud klooster.
            meaning: From an old convent.
          - target: Uit het Frans, brave kinderen.
            meaning: From the French for good children.
  fort-sint-pieter:
    name: Fort Sint Pieter
    scenario: museum
    kind: Fort
    position: [50.8365, 5.6843]
    matchRadiusM: 150
    note: >-
      The hilltop fort and the nearby quarry tunnels are visited only with a guide. It is about eleven degrees
      underground all year.
    phrases:
      combine-fort-caves:
        target: Kan ik het fort met de grotten combineren?
        english: Can I combine the fort with the caves?
        responses:
          - target: Ja, met een pauze ertussen.
            meaning: Yes, with a break in between.
          - target: De grotten zijn al vol.
            meaning: The caves are already full.
      need-coat-limestone:
        target: Heb ik een jas nodig in de mergelgangen?
        english: Do I need a coat in the limestone tunnels?
        responses:
          - target: Ja, het is er elf graden.
            meaning: Yes, it’s eleven degrees there.
          - target: Een trui is genoeg.
            meaning: A jumper’s enough.
      was-night-watch:
        target: Lag de Nachtwacht echt in deze berg?
        english: Was The Night Watch really kept in this hill?
        responses:
          - target: Ja, in de oorlog.
            meaning: Yes, during the war.
          - target: Ja, opgerold in een kluis.
            meaning: Yes, rolled up in a vault.
      how-deep-fort:
        target: Hoe diep is de waterput van het fort?
        english: How deep is the fort’s well?
        responses:
          - target: Zo’n veertig meter.
            meaning: About forty metres.
          - target: Tot in de gangen eronder.
            meaning: Down to the tunnels below.
  sint-janskerk:
    name: Sint-Janskerk
    scenario: museum
    kind: Church
    position: [50.8482, 5.6874]
    note: >-
      The Protestant church with the red tower stands right beside Sint Servaas. In season you can climb its
      tight spiral stair.
    phrases:
      why-tower-red:
        target: Waarom is de toren rood?
        english: Why is the tower red?
        responses:
          - target: De verf beschermt de mergel.
            meaning: The paint protects the limestone.
          - target: Het was de kleur van het kapittel.
            meaning: It was the chapter’s colour.
      go-up-view:
        target: Kan ik naar boven voor het uitzicht op het Vrijthof?
        english: Can I go up for the view of the Vrijthof?
        responses:
          - target: Ja, ruim tweehonderd treden.
            meaning: Yes, over two hundred steps.
          - target: Even wachten, er komen mensen naar beneden.
            meaning: Wait a moment, people are coming down.
      lane-next-door:
        target: Heet het straatje hiernaast echt Vagevuur?
        english: Is the lane next door really called Purgatory?
        responses:
          - target: Ja, tussen twee kerken in.
            meaning: Yes, between two churches.
          - target: Ja, kijk maar op het bordje.
            meaning: Yes, look at the sign.
      was-baptistery-church:
        target: Was dit de doopkerk van de buren?
        english: Was this the baptistery of the church next door?
        responses:
          - target: Ja, in de middeleeuwen.
            meaning: Yes, in the Middle Ages.
          - target: Ja, voordat ze protestants werd.
            meaning: Yes, before it became Protestant.
  helpoort:
    name: Helpoort
    scenario: museum
    kind: City gate
    position: [50.8454, 5.6944]
    note: >-
      The oldest surviving city gate in the Netherlands has a small museum run by volunteers. You can always
      walk under it.
    phrases:
      look-inside-top:
        target: Mag ik boven in de poort kijken?
        english: May I look inside the top of the gate?
        responses:
          - target: Ja, een bijdrage is welkom.
            meaning: Yes, a donation’s welcome.
          - target: We sluiten net af.
            meaning: We’re just locking up.
      why-called-hell:
        target: Waarom heet hij de Helpoort?
        english: Why is it called Hell’s Gate?
        responses:
          - target: Naar een huis in deze straat.
            meaning: After a house in this street.
          - target: Daar zijn meer verhalen over.
            meaning: There are several stories about that.
      where-famous-musketeer:
        target: Waar sneuvelde de beroemde musketier?
        english: Where did the famous musketeer d’Artagnan fall?
        responses:
          - target: Bij de Tongersepoort.
            meaning: At the Tongeren gate.
          - target: Zijn beeld staat in het park.
            meaning: His statue’s in the park.
      walk-along-city:
        target: Kan ik over de stadsmuur verder lopen?
        english: Can I walk on along the city wall?
        responses:
          - target: Ja, richting het park.
            meaning: Yes, towards the park.
          - target: Een stuk is afgezet.
            meaning: One stretch is fenced off.
  natuurhistorisch-museum:
    name: Natuurhistorisch Museum
    scenario: museum
    position: [50.845, 5.6877]
    note: >-
      This small museum in the Jeker quarter shows fossils from the local limestone. Its stars are mosasaurs,
      named after the Maas.
    phrases:
      where-mosasaur:
        target: Waar ligt de mosasaurus?
        english: Where’s the mosasaur?
        responses:
          - target: In het glazen huis buiten.
            meaning: In the glass house outside.
          - target: We hebben er meer dan één.
            meaning: We have more than one.
      famous-skull-still:
        target: Is de beroemde schedel nog in Parijs?
        english: Is the famous skull still in Paris?
        responses:
          - target: Wat u hier ziet is een afgietsel.
            meaning: What you see here is a cast.
          - target: Ja, de Fransen namen hem mee.
            meaning: Yes, the French took it.
      someone-look-fossil:
        target: Kan iemand mijn fossiel bekijken?
        english: Can someone look at my fossil?
        responses:
          - target: Waar heeft u het gevonden?
            meaning: Where did you find it?
          - target: Laat een foto en uw adres achter.
            meaning: Leave a photo and your address.
      jeker-run-through:
        target: Loopt de Jeker door de museumtuin?
        english: Does the Jeker run through the museum garden?
        responses:
          - target: Ja, er vlak langs.
            meaning: Yes, right alongside.
          - target: Ja, ga gerust even kijken.
            meaning: Yes, do go and look.
  bisschopsmolen:
    name: Bisschopsmolen
    scenario: bakery
    position: [50.8463, 5.6926]
    note: >-
      A working watermill grinds spelt for this bakery. Limburg’s fruit tart is “vlaai”, and locals say
      “hojje” for goodbye.
    phrases:
      slice-cherry-vlaai:
        target: Een punt kersenvlaai, alstublieft.
        english: A slice of cherry vlaai, please.
        responses:
          - target: Hier opeten of meenemen?
            meaning: Eat in or take away?
          - target: Kersen is op, wel abrikozen.
            meaning: Cherry’s gone, but there’s apricot.
      which-vlaai-gooseberries:
        target: Welke vlaai is met kruisbessen en schuim?
        english: Which vlaai has gooseberries and meringue?
        responses:
          - target: Die hoge, links.
            meaning: The tall one, on the left.
          - target: Die komt zo uit de bakkerij.
            meaning: It’s about to come from the bakehouse.
      see-waterwheel:
        target: Mag ik het waterrad zien?
        english: May I see the waterwheel?
        responses:
          - target: Ja, loop maar naar achteren.
            meaning: Yes, walk through to the back.
          - target: Ja, het draait nu.
            meaning: Yes, it’s turning now.
      sell-spelt-flour:
        target: Verkoopt u speltmeel van de molen?
        english: Do you sell spelt flour from the mill?
        responses:
          - target: Ja, per kilo.
            meaning: Yes, by the kilo.
          - target: Volkoren of bloem?
            meaning: Wholemeal or white?
  in-den-ouden-vogelstruys:
    name: In den Ouden Vogelstruys
    scenario: brown_cafe
    position: [50.8489, 5.6895]
    note: >-
      This old pub on the Vrijthof is called the living room of Maastricht. Regulars speak dialect and will
      switch to Dutch for you.
    phrases:
      portion-sweet-sour:
        target: Een portie zuurvlees met friet, graag.
        english: A portion of sweet-and-sour stew with chips, please.
        responses:
          - target: Met appelmoes erbij?
            meaning: With apple sauce?
          - target: De keuken opent om twaalf uur.
            meaning: The kitchen opens at twelve.
      who-people-those:
        target: Wie zijn de mensen op die portretten?
        english: Who are the people in those portraits?
        responses:
          - target: Stamgasten van vroeger.
            meaning: Regulars from the old days.
          - target: Daar moet u lang voor komen.
            meaning: You have to come for years to get one.
      hear-andre-rieu:
        target: Hoor je André Rieu vanaf het terras?
        english: Can you hear André Rieu from the terrace?
        responses:
          - target: Ja, maar dan moet u reserveren.
            meaning: Yes, but then you have to book.
          - target: In juli, elke noot.
            meaning: In July, every note.
      limburg-cheese-apple:
        target: Heeft u Limburgse kaas met stroop?
        english: Do you have Limburg cheese with apple syrup?
        responses:
          - target: Ja, hij ruikt wel sterk.
            meaning: Yes, it does smell strong.
          - target: Ja, op roggebrood.
            meaning: Yes, on rye bread.
  cafe-sjiek:
    name: Café Sjiek
    scenario: restaurant
    position: [50.8447, 5.6912]
    note: >-
      This small, crowded dining pub is known for regional cooking. Expect to wait at the bar for a table.
    phrases:
      zuurvlees-made-horsemeat:
        target: Is het zuurvlees van paard?
        english: Is the zuurvlees made with horsemeat?
        responses:
          - target: Ja, zoals het hoort.
            meaning: Yes, as it should be.
          - target: Ja, wilt u liever iets anders?
            meaning: Yes, would you prefer something else?
      wait-table-bar:
        target: Kunnen we aan de bar op een tafel wachten?
        english: Can we wait for a table at the bar?
        responses:
          - target: Ja, ik noteer uw naam.
            meaning: Yes, I’ll take your name.
          - target: U mag er ook eten.
            meaning: You can eat there too.
      serve-wine-maastricht:
        target: Schenkt u wijn uit Maastricht?
        english: Do you serve wine from Maastricht?
        responses:
          - target: Ja, een witte van de heuvel.
            meaning: Yes, a white from the hill.
          - target: Alleen per fles.
            meaning: Only by the bottle.
      terrace-little-park:
        target: Is het terras in het parkje van u?
        english: Is the terrace in the little park yours?
        responses:
          - target: Ja, aan de overkant van de straat.
            meaning: Yes, across the street.
          - target: Ja, maar alleen in de zomer.
            meaning: Yes, but only in summer.
  kruisherenhotel:
    name: Kruisherenhotel
    scenario: hotel
    position: [50.8497, 5.6838]
    note: >-
      This design hotel is built inside a fifteenth-century monastery and its church. The entrance is a
      shining copper tunnel.
    phrases:
      breakfast-church-itself:
        target: Ontbijten we in de kerk zelf?
        english: Do we have breakfast in the church itself?
        responses:
          - target: Ja, boven in het schip.
            meaning: Yes, up in the nave.
          - target: Op de kamer kan ook.
            meaning: You can have it in your room too.
      was-room-monk:
        target: Was mijn kamer een kloostercel?
        english: Was my room a monk’s cell?
        responses:
          - target: Meerdere cellen samen.
            meaning: Several cells together.
          - target: Nee, u slaapt in het bijgebouw.
            meaning: No, you’re in the annexe.
      use-wine-bar:
        target: Mag ik als bezoeker in de wijnbar?
        english: May I use the wine bar as a visitor?
        responses:
          - target: Zeker, die is in het koor.
            meaning: Certainly, it’s in the chancel.
          - target: Vanavond alleen voor gasten.
            meaning: Guests only tonight.
      how-cloister-garden:
        target: Hoe kom ik in de kloostertuin?
        english: How do I get to the cloister garden?
        responses:
          - target: Door die gang, links.
            meaning: Along that corridor, on the left.
          - target: Ik maak de deur voor u open.
            meaning: I’ll open the door for you.
  station-maastricht:
    name: Station Maastricht
    localName: Maastricht
    scenario: train_station
    position: [50.8498, 5.7055]
    matchRadiusM: 180
    note: >-
      Two Dutch operators run from here, each with its own card readers. The old town is straight ahead
      through Wyck and over the bridge.
    phrases:
      tap-arriva-valkenburg:
        target: Check ik voor Valkenburg in bij Arriva?
        english: Do I tap in with Arriva for Valkenburg?
        responses:
          - target: Ja, let op het logo op de paal.
            meaning: Yes, watch for the logo on the post.
          - target: Ja, en eerst uitchecken bij de andere.
            meaning: Yes, and tap out with the other first.
      which-ticket-need:
        target: Welk kaartje heb ik nodig voor Luik?
        english: Which ticket do I need for Liège?
        responses:
          - target: Een internationaal ticket.
            meaning: An international ticket.
          - target: Ik zoek het voordeligste voor u op.
            meaning: I’ll look up the cheapest for you.
      bus-aachen-faster:
        target: Is de bus naar Aken sneller dan de trein?
        english: Is the bus to Aachen faster than the train?
        responses:
          - target: Het scheelt weinig.
            meaning: There’s little in it.
          - target: De bus rijdt wel vaker.
            meaning: The bus does run more often.
      walk-through-wyck:
        target: Loop ik door Wyck naar het Vrijthof?
        english: Do I walk through Wyck to the Vrijthof?
        responses:
          - target: Ja, over de oude brug.
            meaning: Yes, over the old bridge.
          - target: Ja, een kwartiertje rechtdoor.
            meaning: Yes, fifteen minutes straight on.
  markt:
    name: Markt
    scenario: market
    position: [50.8513, 5.691]
    matchRadiusM: 110
    note: >-
      Stalls surround the town hall on Wednesdays and Fridays, with fish on Fridays. Shoppers come from three
      countries.
    phrases:
      fish-market-only:
        target: Staat de vismarkt er alleen op vrijdag?
        english: Is the fish market only here on Fridays?
        responses:
          - target: Ja, bij het beeld met de vlam.
            meaning: Yes, by the statue with the flame.
          - target: Ja, woensdag is het kleiner.
            meaning: Yes, Wednesday is smaller.
      limburg-asparagus:
        target: Zijn dit Limburgse asperges?
        english: Is this Limburg asparagus?
        responses:
          - target: Vanmorgen gestoken.
            meaning: Cut this morning.
          - target: Ja, zal ik ze schillen?
            meaning: Yes, shall I peel them?
      jar-local-apple:
        target: Een pot appelstroop uit de streek, graag.
        english: A jar of local apple syrup, please.
        responses:
          - target: Zoet of rins?
            meaning: Sweet or tart?
          - target: Deze is met peer erbij.
            meaning: This one has pear in it too.
      fabric-carnival-costume:
        target: Heeft u stof voor een carnavalspak?
        english: Do you have fabric for a carnival costume?
        responses:
          - target: Rood, geel en groen genoeg.
            meaning: Plenty of red, yellow and green.
          - target: Hoeveel meter moet het zijn?
            meaning: How many metres do you need?
