name: Stuttgart
countryCode: DE
position: [48.7784, 9.18]
radiusKm: 14
venues:
  mercedes-museum:
    name: Mercedes-Benz Museum
    scenario: museum
    position: [48.7882, 9.234]
    matchRadiusM: 100
    note: >-
      Leave large bags at the cloakroom and collect an audio guide before the lift takes you to the top. Two routes spiral down: “Mythos”
      tells the history and “Collection” groups vehicles by theme. You can swap on each level, but do not lean on the cars.
    phrases:
      start-of-route:
        target: Wo ist der Aufzug zum Anfang des Rundgangs?
        english: Where’s the lift to the start of the route?
        responses:
          - target: Gleich hinter der Kontrolle, er fährt ganz nach oben.
            meaning: Just past the ticket check; it goes right to the top.
          - target: Da vorne. Haben Sie schon Ihren Audioguide?
            meaning: Just ahead. Have you got your audio guide yet?
      first:
        target: Steht das erste Auto ganz oben?
        english: Is the first car right at the top?
        responses:
          - target: Ja, gleich hinter dem Pferd am Eingang.
            meaning: Yes, just past the horse at the entrance.
          - target: Ja, als Nachbau.
            meaning: Yes, as a replica.
      gullwing:
        target: Wo finde ich den Flügeltürer?
        english: Where do I find the Gullwing?
        responses:
          - target: Im Bereich zur Nachkriegszeit.
            meaning: In the post-war section.
          - target: Etwa auf halber Höhe.
            meaning: About halfway down.
      pope:
        target: Haben Sie das Papamobil?
        english: Do you have the Popemobile?
        responses:
          - target: Ja, in der Galerie der Namen.
            meaning: Yes, in the gallery of famous names.
          - target: Ja, und auch Dianas Wagen.
            meaning: Yes, and Diana’s car too.
      arrows:
        target: Kommen die Silberpfeile am Schluss?
        english: Do the Silver Arrows come at the end?
        responses:
          - target: Ja, in der Steilkurve.
            meaning: Yes, on the banked curve.
          - target: Ja, beide Wege führen dorthin.
            meaning: Yes, both routes lead there.
  porsche-museum:
    name: Porsche Museum
    scenario: museum
    position: [48.8342, 9.1524]
    matchRadiusM: 90
    note: >-
      The museum stands beside the Zuffenhausen factory; say the name with two syllables, “POR-shuh”. Its cars are kept drivable and come
      and go, so ask at the desk about any you came to see. A “Werksführung”, the factory tour, must be booked separately.
    phrases:
      discount:
        target: Gibt es mit der Eintrittskarte des Mercedes-Museums Rabatt?
        english: Is there a discount with a Mercedes museum ticket?
        responses:
          - target: Zeigen Sie sie mal her.
            meaning: Let me see it.
          - target: Ja, wenn Sie sie dabeihaben.
            meaning: Yes, if you have it with you.
      first:
        target: Wo steht der allererste Porsche?
        english: Where’s the very first Porsche?
        responses:
          - target: Oben, nach der Rolltreppe.
            meaning: Upstairs, after the escalator.
          - target: Der ist gerade auf einer Messe.
            meaning: It’s at a show just now.
      workshop:
        target: Kann man in die Museumswerkstatt schauen?
        english: Can you look into the museum workshop?
        responses:
          - target: Ja, unten durch die Scheibe.
            meaning: Yes, through the glass downstairs.
          - target: Ja, heute arbeitet aber niemand.
            meaning: Yes, but nobody’s working today.
      hire:
        target: Kann ich hier einen Neunelfer mieten?
        english: Can I hire a 911 here?
        responses:
          - target: Ja, am Schalter im Foyer.
            meaning: Yes, at the desk in the foyer.
          - target: Wie lange haben Sie den Führerschein schon?
            meaning: How long have you had your licence?
  fernsehturm:
    name: Fernsehturm Stuttgart
    englishName: Stuttgart TV Tower
    kind: Tower
    scenario: attraction
    position: [48.7558, 9.1901]
    matchRadiusM: 80
    note: >-
      The first concrete television tower stands in woods above the city. Ask “Sieht man heute weit?” at the ticket desk before taking the
      lift. The platforms are open-air and windy, so hold on to hats and phones, and warm up in the café below.
    phrases:
      lift-to-platform:
        target: Fährt der Aufzug bis zur offenen Plattform?
        english: Does the lift go as far as the open platform?
        responses:
          - target: Ja, nur zur oberen Plattform muss man die Treppe nehmen.
            meaning: Yes; only the upper one is reached by stairs.
          - target: Heute nur bis zum Café, es ist zu windig.
            meaning: Only to the café today; it’s too windy.
      alb:
        target: Reicht die Sicht bis zur Schwäbischen Alb?
        english: Can you see as far as the Swabian Jura?
        responses:
          - target: Heute sogar bis zum Schwarzwald.
            meaning: Today even to the Black Forest.
          - target: Nein, nur bis zum Flughafen.
            meaning: No, only to the airport.
      rack:
        target: Wie komme ich von hier zur Zacke?
        english: How do I get to the rack railway from here?
        responses:
          - target: Durch den Wald nach Degerloch.
            meaning: Through the woods to Degerloch.
          - target: Zu Fuß etwa zwanzig Minuten.
            meaning: About twenty minutes on foot.
      first:
        isSmallTalk: true
        target: Ist das wirklich der erste Fernsehturm aus Beton?
        english: Is this really the first concrete TV tower?
        responses:
          - target: Ja, das Vorbild für alle anderen.
            meaning: Yes, the model for all the others.
          - target: Ja, aus den Fünfzigerjahren.
            meaning: Yes, from the nineteen-fifties.
      sway:
        isSmallTalk: true
        target: Merkt man oben, dass der Turm schwankt?
        english: Can you feel the tower sway at the top?
        responses:
          - target: Nur bei Sturm.
            meaning: Only in a gale.
          - target: Ein paar Zentimeter, mehr nicht.
            meaning: A few centimetres, no more.
  staatsgalerie:
    name: Staatsgalerie Stuttgart
    englishName: Stuttgart State Gallery
    scenario: museum
    position: [48.7802, 9.187]
    matchRadiusM: 90
    note: >-
      Enter James Stirling’s colourful building by the wavy green window, and leave bags at the cloakroom. Say “Sammlung” for the
      collection, as special exhibitions are ticketed differently. Ask a guard for “das Triadische Ballett” to find Schlemmer’s figures.
    phrases:
      ballet:
        target: Wo stehen Schlemmers Ballettfiguren?
        english: Where are Schlemmer’s ballet figures?
        responses:
          - target: Oben, bei der Moderne.
            meaning: Upstairs, with modern art.
          - target: Oben, aber einige sind gerade verliehen.
            meaning: Upstairs, but some are out on loan.
      rotunda:
        target: Wie kommt man in den runden Hof?
        english: How do you get into the round courtyard?
        responses:
          - target: Durch die Tür beim Foyer.
            meaning: Through the door by the foyer.
          - target: Von außen führt eine Rampe hindurch.
            meaning: A ramp runs through it from outside.
      floor:
        isSmallTalk: true
        target: War der Boden schon immer so grün?
        english: Has the floor always been this green?
        responses:
          - target: Ja, das wollte der Architekt so.
            meaning: Yes, the architect wanted it that way.
          - target: Ja, am Anfang gab es Ärger.
            meaning: Yes, it caused a row at first.
      beuys:
        isSmallTalk: true
        target: Hat Beuys seinen Raum selbst eingerichtet?
        english: Did Beuys install his room himself?
        responses:
          - target: Ja, darum wird nichts verändert.
            meaning: Yes, that’s why nothing is changed.
          - target: Ja, zur Eröffnung.
            meaning: Yes, for the opening.
  wilhelma:
    name: Wilhelma
    englishName: Wilhelma Zoo and Botanical Garden
    kind: Zoo
    scenario: attraction
    position: [48.805, 9.205]
    matchRadiusM: 400
    note: >-
      A king’s Moorish garden is now a zoo and botanical garden; ask for “die Wilhelma” rather than the zoo. It climbs a hillside, so allow
      most of a day and ask for the step-free route with a pushchair. Check the feeding times at the gate, and feed nothing yourself.
    phrases:
      koalas:
        target: Muss man für die Koalas anstehen?
        english: Do you have to queue for the koalas?
        responses:
          - target: Am Wochenende oft.
            meaning: Often at weekends.
          - target: Heute nicht, sie schlafen aber.
            meaning: Not today, but they’re asleep.
      magnolias:
        target: Blühen die Magnolien im Maurischen Garten?
        english: Are the magnolias out in the Moorish Garden?
        responses:
          - target: Ja, gerade jetzt.
            meaning: Yes, right now.
          - target: Noch nicht, meistens erst Ende März.
            meaning: Not yet; usually not until late March.
      apes:
        target: Wie weit ist es hinauf zu den Gorillas?
        english: How far up are the gorillas?
        responses:
          - target: Zwanzig Minuten bergauf.
            meaning: Twenty minutes uphill.
          - target: Ziemlich weit, ihr Gehege ist ganz oben.
            meaning: Quite far; their enclosure is at the very top.
      lilies:
        target: Wo ist der Teich mit den riesigen Seerosen?
        english: Where’s the pond with the giant water lilies?
        responses:
          - target: Mitten im Maurischen Garten.
            meaning: In the middle of the Moorish Garden.
          - target: Die gibt es nur im Sommer.
            meaning: They’re only there in summer.
  altes-schloss:
    name: Altes Schloss
    englishName: Old Castle
    kind: Castle
    scenario: museum
    position: [48.777, 9.1794]
    matchRadiusM: 60
    note: >-
      The old castle houses Württemberg’s state museum, so look for the “Landesmuseum” desk off the arcaded courtyard. Families should ask
      whether the “Junges Schloss”, the children’s museum, has a slot free. The courtyard itself needs no ticket.
    phrases:
      crown:
        target: Wo ist die württembergische Königskrone?
        english: Where’s the royal crown of Württemberg?
        responses:
          - target: Im zweiten Stock, beim Kronschatz.
            meaning: On the second floor, with the crown jewels.
          - target: Folgen Sie dem Rundgang, sie kommt fast am Ende.
            meaning: Follow the route; it’s near the end.
      celts:
        target: Haben Sie das Gold des Keltenfürsten?
        english: Do you have the Celtic prince’s gold?
        responses:
          - target: Ja, aus dem Grab von Hochdorf.
            meaning: Yes, from the Hochdorf grave.
          - target: Ja, samt seiner Liege.
            meaning: Yes, along with his couch.
      rams:
        target: Wann stoßen die Widder an der Uhr zusammen?
        english: When do the rams on the clock butt heads?
        responses:
          - target: Zur vollen Stunde, im Hof.
            meaning: On the hour, in the courtyard.
          - target: Gleich, schauen Sie nach oben.
            meaning: Any moment; look up.
      ramp:
        isSmallTalk: true
        target: Ist man die Treppe früher hinaufgeritten?
        english: Did people once ride up the staircase?
        responses:
          - target: Ja, darum ist sie so flach.
            meaning: Yes, that’s why it’s so shallow.
          - target: Ja, bis vor den Saal.
            meaning: Yes, right up to the hall.
  stadtbibliothek:
    name: Stadtbibliothek am Mailänder Platz
    englishName: Stuttgart City Library
    kind: Library
    scenario: attraction
    position: [48.7902, 9.183]
    matchRadiusM: 50
    note: >-
      The white stepped atrium draws photographers, but this is a working library. Keep quiet and leave readers out of your pictures.
    phrases:
      view:
        target: Von welcher Etage sieht man die weißen Treppen am besten?
        english: Which floor has the best view of the white staircases?
        responses:
          - target: Von der achten.
            meaning: The eighth.
          - target: Fahren Sie ganz hoch und laufen Sie runter.
            meaning: Go right up and walk down.
      tripod:
        target: Darf ich im Galeriesaal ein Stativ benutzen?
        english: May I use a tripod in the gallery hall?
        responses:
          - target: Nur mit Genehmigung.
            meaning: Only with permission.
          - target: Nein, bitte nur ohne Stativ fotografieren.
            meaning: No, please only take photos without one.
      roof:
        target: Ist die Dachterrasse der Bibliothek geöffnet?
        english: Is the library’s roof terrace open?
        responses:
          - target: Ja, über die letzte Treppe.
            meaning: Yes, up the last staircase.
          - target: Bei Nässe nicht.
            meaning: Not when it’s wet.
      heart:
        isSmallTalk: true
        target: Wozu dient der leere Raum in der Mitte?
        english: What’s the empty room in the middle for?
        responses:
          - target: Als Ort der Ruhe, wir nennen ihn das Herz.
            meaning: It’s a place of calm; we call it the heart.
          - target: Zu gar nichts, das ist ja die Idee.
            meaning: Nothing at all; that’s the idea.
  markthalle:
    name: Markthalle Stuttgart
    englishName: Stuttgart Market Hall
    scenario: market
    position: [48.7762, 9.1794]
    matchRadiusM: 45
    note: >-
      This Art Nouveau hall is for shopping more than snacking, so let stallholders choose and weigh for you. Ask for “Maultaschen”, Swabian
      pasta parcels, by the piece. Take your photographs from the gallery rather than blocking an aisle, and say “Ade” as you go.
    phrases:
      maultaschen:
        target: Vier Maultaschen zum Mitnehmen, bitte.
        english: Four Swabian ravioli to take away, please.
        responses:
          - target: Mit Fleisch oder mit Gemüse?
            meaning: Meat or vegetable?
          - target: Zehn Minuten in Brühe ziehen lassen.
            meaning: Simmer them in broth for ten minutes.
      lentils:
        target: Sind das Linsen von der Alb?
        english: Are those lentils from the Swabian Jura?
        responses:
          - target: Ja, eine alte Sorte.
            meaning: Yes, an old variety.
          - target: Nein, aber die im kleinen Beutel.
            meaning: No, but the ones in the small bag are.
      seele:
        target: Eine Seele mit Kümmel, bitte.
        english: A Swabian caraway bread stick, please.
        responses:
          - target: Belegt oder ohne Belag?
            meaning: Filled or plain?
          - target: Ich habe nur noch Brezeln.
            meaning: I’ve only pretzels left.
      tracks:
        isSmallTalk: true
        target: Warum liegen Schienen in der Halle?
        english: Why are there rails in the hall?
        responses:
          - target: Die Ware sollte mit der Bahn kommen.
            meaning: Goods were meant to arrive by tram.
          - target: Die sind von früher.
            meaning: They’re from the old days.
  leuze:
    name: Das Leuze
    scenario: thermal_spa
    position: [48.7982, 9.2115]
    matchRadiusM: 110
    note: >-
      These city baths beside the Neckar are fed by mineral springs. Shower first, wear swimwear in the pools and go without in the sauna.
      The cold pool is naturally fizzy, so heed the posted bathing times; with children, ask for the “Kinderland”.
    phrases:
      fizzy:
        target: In welchem Becken prickelt das Wasser?
        english: Which pool has the fizzy water?
        responses:
          - target: Im kalten, zwanzig Grad.
            meaning: The cold one, twenty degrees.
          - target: Dort, bleiben Sie nicht zu lange drin.
            meaning: There; don’t stay in too long.
      drink:
        target: Kann man das Cannstatter Mineralwasser trinken?
        english: Can you drink the Cannstatt mineral water?
        responses:
          - target: Ja, am Trinkbrunnen.
            meaning: Yes, at the drinking fountain.
          - target: Ja, es schmeckt nach Eisen.
            meaning: Yes, it tastes of iron.
      children:
        target: Ist das Kinderland im Leuze warm genug für Babys?
        english: Is the children’s area warm enough for babies?
        responses:
          - target: Ja, über dreißig Grad.
            meaning: Yes, over thirty degrees.
          - target: Ja, bitte mit Schwimmwindel.
            meaning: Yes; a swim nappy, please.
      fair:
        target: Ist das Volksfest gleich auf der anderen Seite des Neckars?
        english: Is the beer festival just across the Neckar?
        responses:
          - target: Ja, auf dem Wasen.
            meaning: Yes, on the Wasen.
          - target: Ja, aber erst Ende September.
            meaning: Yes, but not until late September.
  schlossgarten:
    name: Biergarten im Schlossgarten
    scenario: beer_garden
    position: [48.7845, 9.1862]
    matchRadiusM: 80
    note: >-
      This beer garden in the park behind the main station is self-service, so claim a bench and send someone to the counters. Ask for “eine
      Halbe”, or a “Radler” for shandy. On match days it fills with VfB fans, so come early or expect noise.
    phrases:
      spaetzle:
        target: Eine Portion Kässpätzle mit Zwiebeln, bitte.
        english: A portion of cheese spätzle with onions, please.
        responses:
          - target: Salat dazu?
            meaning: Salad with it?
          - target: Die gibt es an der Ausgabe rechts.
            meaning: They’re at the right-hand counter.
      trollinger:
        target: Ein Viertele Trollinger, bitte.
        english: A quarter litre of Trollinger red, please.
        responses:
          - target: Gern, leicht gekühlt.
            meaning: Certainly, lightly chilled.
          - target: Wein gibt es am anderen Stand.
            meaning: Wine is at the other stand.
      match:
        target: Läuft das Spiel der Stuttgarter auf der Leinwand?
        english: Is the Stuttgart match on the big screen?
        responses:
          - target: Ja, kommen Sie früh.
            meaning: Yes, come early.
          - target: Nein, heute spielt eine Band.
            meaning: No, there’s a band playing today.
      station:
        target: Wie komme ich an der Baustelle vorbei zum Bahnhof?
        english: How do I get past the building site to the station?
        responses:
          - target: Den Schildern nach, es ändert sich oft.
            meaning: Follow the signs; it often changes.
          - target: Außen herum, planen Sie eine Viertelstunde ein.
            meaning: Round the outside; allow a quarter of an hour.
  hauptbahnhof:
    name: Stuttgart Hauptbahnhof
    englishName: Stuttgart Central Station
    scenario: train_station
    position: [48.785, 9.1825]
    matchRadiusM: 280
    note: >-
      Years of rebuilding have made the walks here long and changeable. Allow a quarter of an hour between main-line trains and the S-Bahn.
    phrases:
      detour:
        target: Wie lang ist der Umweg zu den Gleisen gerade?
        english: How long is the detour to the platforms at present?
        responses:
          - target: Gut zehn Minuten.
            meaning: A good ten minutes.
          - target: Lang, folgen Sie der Linie am Boden.
            meaning: Long; follow the line on the floor.
      tuebingen:
        target: Welcher Zug ist der schnellste nach Tübingen?
        english: Which is the fastest train to Tübingen?
        responses:
          - target: Der um Viertel nach.
            meaning: The one at a quarter past.
          - target: Der Express, er braucht keine Stunde.
            meaning: The express; it takes under an hour.
      ludwigsburg:
        target: Fährt die S-Bahn zum Schloss Ludwigsburg?
        english: Does the S-Bahn go to Ludwigsburg Palace?
        responses:
          - target: Bis zum Bahnhof, dann zu Fuß.
            meaning: To the station, then it’s a walk.
          - target: Ja, die Vier oder die Fünf.
            meaning: Yes, the S4 or S5.
      paris:
        target: Wo fährt der Zug nach Paris ab?
        english: Where does the Paris train leave from?
        responses:
          - target: Von Gleis neun.
            meaning: Platform nine.
          - target: Das wird erst kurz vorher angezeigt.
            meaning: It’s only shown shortly beforehand.
  airport:
    name: Flughafen Stuttgart
    englishName: Stuttgart Airport
    scenario: airport
    position: [48.6905, 9.193]
    matchRadiusM: 1200
    note: >-
      The terminals are joined in one row, with the S-Bahn below; buy your ticket before going down to the platform. Follow “Messe” to walk
      to the exhibition centre. For long-distance coaches, ask for the “Busterminal” and allow time for the walk.
    phrases:
      city:
        target: Nehme ich in die Stadt die S-Bahn oder die U sechs?
        english: Do I take the S-Bahn or the U6 into town?
        responses:
          - target: Die S-Bahn ist etwas schneller.
            meaning: The S-Bahn is a bit faster.
          - target: Heute die U sechs, wegen Bauarbeiten.
            meaning: The U6 today, because of engineering work.
      fair:
        target: Kann ich zur Messe Stuttgart laufen?
        english: Can I walk to the Stuttgart exhibition centre?
        responses:
          - target: Ja, in fünf Minuten.
            meaning: Yes, in five minutes.
          - target: Ja, draußen ist es ausgeschildert.
            meaning: Yes, it’s signposted outside.
      coach:
        target: Wo ist der Busbahnhof für Fernbusse?
        english: Where’s the long-distance coach station?
        responses:
          - target: Unter dem Parkhaus.
            meaning: Under the car park.
          - target: Raus und rechts, hinter dem letzten Terminal.
            meaning: Out and right, past the last terminal.
      outlet:
        target: Gibt es einen Bus nach Metzingen?
        english: Is there a bus to Metzingen?
        responses:
          - target: An manchen Tagen direkt.
            meaning: Direct on some days.
          - target: Heute nicht, fahren Sie über Reutlingen.
            meaning: Not today; go via Reutlingen.
