name: Maastricht
countryCode: NL
position: [50.8514, 5.691]
radiusKm: 12
venues:
  basiliek-van-sint-servaas:
    name: Basiliek van Sint Servaas
    englishName: Basilica of St Servatius
    kind: Basilica
    scenario: place_of_worship
    position: [50.8488, 5.6872]
    note: >-
      Visitors enter “de Servaas” from the Keizer Karelplein, through the cloister, rather than from the Vrijthof. Ask for the “schatkamer”,
      the treasury that holds the saint’s shrine. Pilgrims still pray at his grave, so keep silent in the crypt.
    phrases:
      treasury-ticket:
        target: Geldt dit kaartje voor de basiliek en de schatkamer?
        english: Is this ticket for both the basilica and the treasury?
        responses:
          - target: Ja, begint u maar in de schatkamer.
            meaning: Yes, start in the treasury.
          - target: Ja, maar in de kerk is nu een mis.
            meaning: Yes, but there’s a Mass in the church now.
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
          - target: Ja, tot aan het hekje.
            meaning: Yes, as far as the little gate.
      big-bell-garden:
        isSmallTalk: true
        target: Is die grote klok in de tuin de Grameer?
        english: Is that big bell in the garden the Grameer?
        responses:
          - target: Ja, de oude.
            meaning: Yes, the old one.
          - target: Ja, dat betekent grootmoeder.
            meaning: Yes, it means grandmother.
      when-next-pilgrimage:
        isSmallTalk: true
        target: Wanneer is de volgende Heiligdomsvaart?
        english: When’s the next pilgrimage of the relics?
        responses:
          - target: Die is om de zeven jaar.
            meaning: It’s every seven years.
          - target: Dat duurt nog even.
            meaning: Not for a while yet.
  basiliek-van-onze-lieve:
    name: Basiliek van Onze-Lieve-Vrouw
    englishName: Basilica of Our Lady
    kind: Basilica
    scenario: place_of_worship
    position: [50.8474, 5.6935]
    note: >-
      Locals drop into the chapel by the entrance to light a candle to the “Sterre der Zee”. Put your coin in the box, take a candle and
      keep silent; do not photograph people praying. The church beyond is very dark, so give your eyes time.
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
          - target: Ja, het geld mag in het offerblok.
            meaning: Yes, the money goes in the offering box.
          - target: Zet het maar waar plek is.
            meaning: Put it wherever there’s room.
      light-choir-go:
        target: Kan het licht in het koor aan?
        english: Can the light in the choir go on?
        responses:
          - target: Ik vraag het even aan de koster.
            meaning: I’ll ask the sexton.
          - target: Alleen tijdens de mis.
            meaning: Only during Mass.
      why-front-look:
        isSmallTalk: true
        target: Waarom lijkt de voorkant op een burcht?
        english: Why does the front look like a fortress?
        responses:
          - target: Dat is het romaanse westwerk.
            meaning: That’s the Romanesque westwork.
          - target: Zo bouwde men duizend jaar geleden.
            meaning: That’s how they built a thousand years ago.
  boekhandel-dominicanen:
    name: Boekhandel Dominicanen
    englishName: Dominicanen Bookshop
    kind: Bookshop
    scenario: shopping
    position: [50.8502, 5.6897]
    note: >-
      This Gothic church is now a working bookshop with a café in the choir. Entry is free; keep the stairs clear when taking photos.
    phrases:
      english-books-about:
        target: Heeft u Engelse boeken over Maastricht?
        english: Do you have English books about Maastricht?
        responses:
          - target: Op de tafel vooraan.
            meaning: On the table at the front.
          - target: Alleen een fotoboek.
            meaning: Only a photo book.
      go-up-into:
        target: Mag ik de stalen boekenkast op?
        english: May I go up into the steel bookcase?
        responses:
          - target: Ja, daar ziet u de gewelven.
            meaning: Yes, you can see the vaults from there.
          - target: Ja, er is ook een lift.
            meaning: Yes, there’s a lift too.
      where-painting-thomas:
        target: Waar is de schildering van Thomas van Aquino?
        english: Where’s the painting of Thomas Aquinas?
        responses:
          - target: Op de noordmuur.
            meaning: On the north wall.
          - target: Daar, maar hij is erg vervaagd.
            meaning: There, but it’s very faded.
      was-really-bike:
        isSmallTalk: true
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
      Aldo Rossi’s museum has one long staircase linking medieval carving and contemporary art; ask at the desk for the lift if you need it.
      Say “oude kunst” for the old masters. Ask whether the “koepel”, the rocket-like dome, is open.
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
        isSmallTalk: true
        target: Waar komt de naam Bonnefanten vandaan?
        english: Where does the name Bonnefanten come from?
        responses:
          - target: Van een oud klooster.
            meaning: From an old convent.
          - target: Uit het Frans, het betekent brave kinderen.
            meaning: From the French for good children.
  fort-sint-pieter:
    name: Fort Sint Pieter
    englishName: Fort St Peter
    kind: Fortress
    scenario: attraction
    position: [50.8365, 5.6843]
    matchRadiusM: 150
    note: >-
      The fort and the quarry tunnels, called “de grotten”, are separate guided tours, so check your ticket’s meeting point and language.
      Bring a jumper, as it is about eleven degrees underground. Never leave the group.
    phrases:
      combine-fort-caves:
        target: Kan ik het fort met de grotten combineren?
        english: Can I combine the fort with the caves?
        responses:
          - target: Ja, met een pauze ertussen.
            meaning: Yes, with a break in between.
          - target: De rondleiding in de grotten zit al vol.
            meaning: The cave tour is already full.
      need-coat-limestone:
        target: Heb ik een jas nodig in de mergelgangen?
        english: Do I need a coat in the limestone tunnels?
        responses:
          - target: Ja, het is er elf graden.
            meaning: Yes, it’s eleven degrees there.
          - target: Een trui is genoeg.
            meaning: A jumper’s enough.
      was-night-watch:
        isSmallTalk: true
        target: Lag de Nachtwacht echt in deze berg?
        english: Was The Night Watch really kept in this hill?
        responses:
          - target: Ja, in de oorlog.
            meaning: Yes, during the war.
          - target: Ja, opgerold in een kluis.
            meaning: Yes, rolled up in a vault.
      how-deep-fort:
        isSmallTalk: true
        target: Hoe diep is de waterput van het fort?
        english: How deep is the fort’s well?
        responses:
          - target: Zo’n veertig meter.
            meaning: About forty metres.
          - target: Tot in de gangen eronder.
            meaning: Down to the tunnels below.
  sint-janskerk:
    name: Sint-Janskerk
    englishName: St John’s Church
    kind: Church
    scenario: place_of_worship
    position: [50.8482, 5.6874]
    note: >-
      The church with the red tower is the Protestant one, beside Sint Servaas. Ask the volunteer at the door “Kan ik de toren op?” and pay
      there. The spiral stair is tight, so call out and wait if you hear people coming down.
    phrases:
      go-up-view:
        target: Kan ik naar boven voor het uitzicht op het Vrijthof?
        english: Can I go up for the view of the Vrijthof?
        responses:
          - target: Ja, ruim tweehonderd treden.
            meaning: Yes, over two hundred steps.
          - target: Even wachten, er komen mensen naar beneden.
            meaning: Wait a moment, people are coming down.
      why-tower-red:
        isSmallTalk: true
        target: Waarom is de toren rood?
        english: Why is the tower red?
        responses:
          - target: De verf beschermt de mergel.
            meaning: The paint protects the limestone.
          - target: Het was de kleur van het kapittel.
            meaning: It was the chapter’s colour.
      lane-next-door:
        isSmallTalk: true
        target: Heet het straatje hiernaast echt Vagevuur?
        english: Is the lane next door really called Purgatory?
        responses:
          - target: Ja, tussen twee kerken in.
            meaning: Yes, between two churches.
          - target: Ja, kijk maar op het bordje.
            meaning: Yes, look at the sign.
      was-baptistery-church:
        isSmallTalk: true
        target: Was dit de doopkerk van de Sint Servaas?
        english: Was this the baptismal church of St Servatius’s?
        responses:
          - target: Ja, in de middeleeuwen.
            meaning: Yes, in the Middle Ages.
          - target: Ja, voordat ze protestants werd.
            meaning: Yes, before it became Protestant.
  helpoort:
    name: Helpoort
    englishName: Hell’s Gate
    kind: City Gate
    scenario: outdoor_sight
    position: [50.8454, 5.6944]
    note: >-
      You can always walk under the oldest city gate in the Netherlands. If the door to the stairs is open, go up and greet the volunteers,
      who enjoy explaining the fortifications. Leave a “bijdrage”, a donation, on your way out.
    phrases:
      look-inside-top:
        target: Mag ik boven in de poort kijken?
        english: May I look inside the top of the gate?
        responses:
          - target: Ja, een bijdrage is welkom.
            meaning: Yes, a donation’s welcome.
          - target: We sluiten net af.
            meaning: We’re just locking up.
      walk-along-city:
        target: Kan ik over de stadsmuur verder lopen?
        english: Can I walk on along the city wall?
        responses:
          - target: Ja, richting het park.
            meaning: Yes, towards the park.
          - target: Een stuk is afgezet.
            meaning: One stretch is fenced off.
      why-called-hell:
        isSmallTalk: true
        target: Waarom heet dit de Helpoort?
        english: Why is it called Hell’s Gate?
        responses:
          - target: Naar een huis in deze straat.
            meaning: After a house in this street.
          - target: Daar bestaan verschillende verhalen over.
            meaning: There are several stories about that.
      where-famous-musketeer:
        isSmallTalk: true
        target: Waar is d’Artagnan gesneuveld?
        english: Where did d’Artagnan fall?
        responses:
          - target: Bij de Tongersepoort.
            meaning: At the Tongeren gate.
          - target: Verderop in het park, bij zijn standbeeld.
            meaning: Further on in the park, by his statue.
  natuurhistorisch-museum:
    name: Natuurhistorisch Museum
    englishName: Natural History Museum
    scenario: museum
    position: [50.845, 5.6877]
    note: >-
      Ask at the desk for the “mosasaurus”, the sea reptile named after the Maas; one lies in a glass house outside. Staff call the local
      limestone “mergel”. If you bring a fossil to show them, be ready to say exactly where you found it.
    phrases:
      where-mosasaur:
        target: Waar ligt de mosasaurus?
        english: Where’s the mosasaur?
        responses:
          - target: In het glazen huis buiten.
            meaning: In the glass house outside.
          - target: Welke? We hebben er meerdere.
            meaning: Which one? We have several.
      someone-look-fossil:
        target: Kan iemand mijn fossiel bekijken?
        english: Can someone look at my fossil?
        responses:
          - target: Waar heeft u het gevonden?
            meaning: Where did you find it?
          - target: Laat een foto en uw adres achter.
            meaning: Leave a photo and your address.
      famous-skull-still:
        isSmallTalk: true
        target: Is de beroemde schedel nog in Parijs?
        english: Is the famous skull still in Paris?
        responses:
          - target: Ja, wat u hier ziet is een afgietsel.
            meaning: Yes, what you see here is a cast.
          - target: Ja, de Fransen namen hem mee.
            meaning: Yes, the French took it.
      jeker-run-through:
        isSmallTalk: true
        target: Loopt de Jeker door de museumtuin?
        english: Does the Jeker run through the museum garden?
        responses:
          - target: Ja, er vlak langs.
            meaning: Yes, right alongside.
          - target: Ja, ga gerust even kijken.
            meaning: Yes, do go and look.
  bisschopsmolen:
    name: Bisschopsmolen
    englishName: Bishop’s Mill
    scenario: bakery
    position: [50.8463, 5.6926]
    note: >-
      Ask for “vlaai”, Limburg’s fruit tart, and do not call it “taart”. Order a “stuk” for one slice, and say whether you are eating in.
      You may walk through to see the watermill; say “hojje” as you leave.
    phrases:
      slice-cherry-vlaai:
        target: Een stuk kersenvlaai, alstublieft.
        english: A slice of cherry vlaai, please.
        responses:
          - target: Hier opeten of meenemen?
            meaning: Eat in or take away?
          - target: De kersenvlaai is op, ik heb nog wel abrikozenvlaai.
            meaning: The cherry’s gone, but I still have apricot.
      which-vlaai-gooseberries:
        target: Welke is de kruisbessenvlaai met schuim?
        english: Which is the gooseberry vlaai with meringue?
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
      Locals call this old pub on the Vrijthof “de Struys”. Take a seat and a waiter will come, but ask before joining the regulars, who
      will switch from dialect for you. Order “zuurvlees”, the sweet-and-sour stew, if you are hungry.
    phrases:
      portion-sweet-sour:
        target: Een portie zuurvlees met friet, graag.
        english: A portion of sweet-and-sour stew with chips, please.
        responses:
          - target: Met appelmoes erbij?
            meaning: With apple sauce?
          - target: De keuken opent om twaalf uur.
            meaning: The kitchen opens at twelve.
      limburg-cheese-apple:
        target: Heeft u Limburgse kaas met stroop?
        english: Do you have Limburg cheese with apple syrup?
        responses:
          - target: Ja, hij ruikt wel sterk.
            meaning: Yes, it does smell strong.
          - target: Ja, op roggebrood.
            meaning: Yes, on rye bread.
      who-people-those:
        isSmallTalk: true
        target: Wie zijn de mensen op die portretten?
        english: Who are the people in those portraits?
        responses:
          - target: Stamgasten van vroeger.
            meaning: Regulars from the old days.
          - target: Allemaal mensen die hier jaren kwamen.
            meaning: All people who came here for years.
      hear-andre-rieu:
        isSmallTalk: true
        target: Hoor je André Rieu vanaf het terras?
        english: Can you hear André Rieu from the terrace?
        responses:
          - target: Ja, maar dan moet u reserveren.
            meaning: Yes, but then you have to book.
          - target: Ja, in juli hoort u elke noot.
            meaning: Yes, in July you hear every note.
  cafe-sjiek:
    name: Café Sjiek
    scenario: restaurant
    position: [50.8447, 5.6912]
    note: >-
      This small, crowded dining pub is known for regional cooking. Expect to wait at the bar for a table.
    phrases:
      wait-table-bar:
        target: Kunnen we aan de bar op een tafel wachten?
        english: Can we wait for a table at the bar?
        responses:
          - target: Ja, ik noteer uw naam.
            meaning: Yes, I’ll take your name.
          - target: U mag er ook eten.
            meaning: You can eat there too.
      zuurvlees-made-horsemeat:
        target: Is het zuurvlees van paardenvlees gemaakt?
        english: Is the zuurvlees made with horsemeat?
        responses:
          - target: Ja, zoals het hoort.
            meaning: Yes, as it should be.
          - target: Ja, wilt u liever iets anders?
            meaning: Yes, would you prefer something else?
      serve-wine-maastricht:
        target: Schenkt u wijn uit Maastricht?
        english: Do you serve wine from Maastricht?
        responses:
          - target: Ja, een witte uit het Jekerdal.
            meaning: Yes, a white from the Jeker valley.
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
      Enter this former monastery through the copper tunnel; reception is inside the church. Ask there before looking round if you are not
      staying, or take a seat in the wine bar. Sound carries under the vaults, so keep calls for outside.
    phrases:
      breakfast-church-itself:
        target: Ontbijten we in de kerk zelf?
        english: Do we have breakfast in the church itself?
        responses:
          - target: Ja, boven in het schip.
            meaning: Yes, up in the nave.
          - target: Op de kamer kan ook.
            meaning: You can have it in your room too.
      use-wine-bar:
        target: Mag ik in de wijnbar iets drinken als ik hier niet logeer?
        english: May I have a drink in the wine bar if I’m not staying here?
        responses:
          - target: Zeker, die is in het koor.
            meaning: Certainly, it’s in the chancel.
          - target: Vanavond is die alleen voor hotelgasten.
            meaning: It’s for hotel guests only tonight.
      how-cloister-garden:
        target: Hoe kom ik in de kloostertuin?
        english: How do I get to the cloister garden?
        responses:
          - target: Door die gang, links.
            meaning: Along that corridor, on the left.
          - target: Ik maak de deur voor u open.
            meaning: I’ll open the door for you.
      was-room-monk:
        isSmallTalk: true
        target: Was mijn kamer een kloostercel?
        english: Was my room a monk’s cell?
        responses:
          - target: Ja, een paar cellen bij elkaar.
            meaning: Yes, a few cells put together.
          - target: Nee, u slaapt in het bijgebouw.
            meaning: No, you’re in the annexe.
  station-maastricht:
    name: Station Maastricht
    localName: Maastricht
    scenario: train_station
    position: [50.8498, 5.7055]
    matchRadiusM: 180
    note: >-
      Two Dutch operators run from here, so tap in at a post with your train’s logo, NS or Arriva. Ask for “Luik” for Liège and “Aken” for
      Aachen. The old town is straight ahead through Wyck and over the bridge.
    phrases:
      tap-arriva-valkenburg:
        target: Moet ik voor Valkenburg bij Arriva inchecken?
        english: Do I tap in with Arriva for Valkenburg?
        responses:
          - target: Ja, let op het logo op de paal.
            meaning: Yes, watch for the logo on the post.
          - target: Ja, en check eerst uit bij de andere vervoerder.
            meaning: Yes, and tap out with the other operator first.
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
        target: Kan ik door Wyck naar het Vrijthof lopen?
        english: Can I walk through Wyck to the Vrijthof?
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
      Stalls surround the town hall on Wednesdays and Fridays, with fish on Fridays. Traders serve shoppers from three countries and may try
      French or German on you. Ask for “stroop”, the local apple syrup, and let the seller pick your fruit.
    phrases:
      fish-market-only:
        target: Staat de vismarkt er alleen op vrijdag?
        english: Is the fish market only here on Fridays?
        responses:
          - target: Ja, bij het beeld met de vlam.
            meaning: Yes, by the statue with the flame.
          - target: Ja, op woensdag is de markt kleiner.
            meaning: Yes, on Wednesdays the market’s smaller.
      limburg-asparagus:
        target: Zijn dit Limburgse asperges?
        english: Is this Limburg asparagus?
        responses:
          - target: Ja, vanmorgen gestoken.
            meaning: Yes, cut this morning.
          - target: Ja, zal ik ze schillen?
            meaning: Yes, shall I peel it?
      jar-local-apple:
        target: Een pot appelstroop uit de streek, graag.
        english: A jar of local apple syrup, please.
        responses:
          - target: Zoet of rins?
            meaning: Sweet or tart?
          - target: In deze zit ook peer.
            meaning: This one has pear in it too.
      fabric-carnival-costume:
        target: Heeft u stof voor een carnavalspak?
        english: Do you have fabric for a carnival costume?
        responses:
          - target: Rood, geel en groen genoeg.
            meaning: Plenty of red, yellow and green.
          - target: Hoeveel meter mag het zijn?
            meaning: How many metres do you need?
