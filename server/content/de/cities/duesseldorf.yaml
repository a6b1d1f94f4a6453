name: Düsseldorf
countryCode: DE
position: [51.2254, 6.7763]
radiusKm: 14
venues:
  rheinturm:
    name: Rheinturm
    englishName: Rhine Tower
    kind: Tower
    scenario: attraction
    position: [51.2179, 6.7617]
    matchRadiusM: 60
    note: >-
      Buy your ticket at the foot of the tower, and ask “Wie ist die Sicht?” first on a grey day. The slanting windows look straight down on
      the Rhine, so stay by the inner wall if heights bother you. The restaurant needs its own booking.
    phrases:
      viewing-ticket:
        target: Zweimal zur Aussichtsplattform, bitte, ohne Restaurant.
        english: Two for the viewing deck, please, without the restaurant.
        responses:
          - target: Gern, dann direkt zum Aufzug.
            meaning: Certainly; go straight to the lift.
          - target: Oben ist es gerade voll. Können Sie kurz warten?
            meaning: It’s full at the top just now. Can you wait a little?
      cologne:
        target: Sieht man von oben den Kölner Dom?
        english: Can you see Cologne Cathedral from the top?
        responses:
          - target: Bei klarem Wetter, leider.
            meaning: In clear weather, unfortunately.
          - target: Heute nicht, zu viel Dunst.
            meaning: Not today; too much haze.
      clock:
        isSmallTalk: true
        target: Wie liest man die Lichtuhr am Turm?
        english: How do you read the light clock on the tower?
        responses:
          - target: Oben Stunden, dann Minuten, unten Sekunden.
            meaning: Hours at the top, then minutes, seconds below.
          - target: Einfach die Punkte zählen.
            meaning: Just count the dots.
      gehry:
        isSmallTalk: true
        target: Welche Häuser im Hafen sind von Gehry?
        english: Which harbour buildings are Gehry’s?
        responses:
          - target: Die drei schiefen.
            meaning: The three crooked ones.
          - target: Das weiße, das silberne und das rote.
            meaning: The white, the silver and the red.
      parliament:
        isSmallTalk: true
        target: Ist das runde Gebäude unten der Landtag?
        english: Is the round building below the state parliament?
        responses:
          - target: Ja, direkt am Fuß des Turms.
            meaning: Yes, right at the foot of the tower.
          - target: Ja, von hier sieht man es am besten.
            meaning: Yes, this is the best view of it.
  k20:
    name: K20 Kunstsammlung Nordrhein-Westfalen
    scenario: museum
    position: [51.2285, 6.776]
    matchRadiusM: 60
    note: >-
      The black curved building on Grabbeplatz holds the state’s modern art; say “Kah zwanzig” when asking the way. Tell the cashier if you
      also plan to see K21, its contemporary sister across town, and ask about a “Kombiticket”. Rucksacks go in the cloakroom.
    phrases:
      sister:
        target: Gilt die Karte auch im Ständehaus?
        english: Is the ticket valid at the Ständehaus (K21) too?
        responses:
          - target: Nein, dafür brauchen Sie die Kombikarte.
            meaning: No, you need the combined ticket for that.
          - target: Ja, am selben Tag.
            meaning: Yes, on the same day.
      klee:
        target: Wie viel von der Klee-Sammlung hängt gerade?
        english: How much of the Klee collection is up now?
        responses:
          - target: Eine Auswahl, sie wechselt.
            meaning: A selection; it changes.
          - target: Ein Raum im ersten Stock.
            meaning: One room on the first floor.
      pollock:
        target: Wo ist das große Bild von Pollock?
        english: Where’s the big Pollock?
        responses:
          - target: Oben, bei den Amerikanern.
            meaning: Upstairs, with the Americans.
          - target: Im nächsten Saal, an der langen Wand.
            meaning: In the next room, on the long wall.
      mosaic:
        isSmallTalk: true
        target: Von wem ist die bunte Wand draußen?
        english: Who made the colourful wall outside?
        responses:
          - target: Von Sarah Morris.
            meaning: Sarah Morris.
          - target: Von einer Künstlerin aus New York.
            meaning: An artist from New York.
  kunstpalast:
    name: Kunstpalast
    scenario: museum
    position: [51.235, 6.7732]
    matchRadiusM: 100
    note: >-
      This Rhine-side museum mixes painting, design and glass. Say “Sammlung” at the desk for the collection, and ask for “Creamcheese” to
      find the rebuilt 1960s artists’ club. Children may try the tiny doors, which are meant for them.
    phrases:
      glass:
        target: Wo beginnt die Glassammlung?
        english: Where does the glass collection start?
        responses:
          - target: Im anderen Flügel, unten.
            meaning: In the other wing, downstairs.
          - target: Ich markiere es auf dem Plan.
            meaning: I’ll mark it on the plan.
      club:
        target: Ist die Bar aus dem alten Künstlerclub in Betrieb?
        english: Is the bar from the old artists’ club in use?
        responses:
          - target: Ja, an manchen Abenden wird dort ausgeschenkt.
            meaning: Yes, drinks are served there on some evenings.
          - target: Tagsüber kann man sie nur besichtigen.
            meaning: In the daytime you can only view it.
      rubens:
        target: Hängt Rubens’ Himmelfahrt noch hier?
        english: Is Rubens’s Assumption still here?
        responses:
          - target: Ja, sie ist zu groß zum Transportieren.
            meaning: Yes, it’s too big to transport.
          - target: Ja, im hohen Saal.
            meaning: Yes, in the tall room.
      doors:
        isSmallTalk: true
        target: Wohin führen die winzigen Türen?
        english: Where do the tiny doors lead?
        responses:
          - target: In Räume für Kinder.
            meaning: To rooms for children.
          - target: Machen Sie ruhig eine auf.
            meaning: Go ahead and open one.
  benrath:
    name: Schloss Benrath
    englishName: Benrath Palace
    kind: Palace
    scenario: museum
    position: [51.1613, 6.8706]
    matchRadiusM: 250
    note: >-
      The pink pleasure palace is seen on a guided visit, so ask for the next “Führung” before wandering into the park. Stay with the group,
      and put on felt overshoes if offered, to spare the floors. The wings hold separate museums; say which you would like.
    phrases:
      slippers:
        target: Muss man Filzpantoffeln anziehen?
        english: Do you have to wear felt slippers?
        responses:
          - target: Ja, über die Schuhe.
            meaning: Yes, over your shoes.
          - target: Ja, wegen der alten Böden.
            meaning: Yes, because of the old floors.
      hidden:
        target: Sieht man die versteckten Räume der Diener?
        english: Do you see the servants’ hidden rooms?
        responses:
          - target: Nur bei einer Sonderführung.
            meaning: Only on a special tour.
          - target: Nein, aber wir zeigen Ihnen eine Geheimtür.
            meaning: No, but we’ll show you a secret door.
      garden:
        target: In welchem Flügel ist das Museum für Gartenkunst?
        english: Which wing is the garden art museum in?
        responses:
          - target: Im östlichen.
            meaning: The east one.
          - target: Gegenüber, hier ist die Naturkunde.
            meaning: Opposite; this is natural history.
      rhine:
        target: Kommt man durch den Park an den Rhein?
        english: Can you reach the Rhine through the park?
        responses:
          - target: Ja, über die lange Allee.
            meaning: Yes, down the long avenue.
          - target: Ja, in zwanzig Minuten.
            meaning: Yes, in twenty minutes.
  uerige:
    name: Uerige
    kind: Brewery Tavern
    scenario: bar
    position: [51.225, 6.7722]
    matchRadiusM: 35
    note: >-
      Blue-aproned waiters replace each empty glass of Altbier unasked and mark your mat. In fine weather the crowd fills the street. Do not
      order Kölsch.
    phrases:
      alt:
        target: Zwei Alt, bitte.
        english: Two Altbiers, please.
        responses:
          - target: Was anderes gibt es auch nicht.
            meaning: There isn’t anything else anyway.
          - target: Deckel her, ich mache zwei Striche.
            meaning: Give me your mat; I’ll put two marks on it.
      sticke:
        target: Wann gibt es das starke Sticke-Bier?
        english: When do you serve the strong Sticke beer?
        responses:
          - target: Vom Fass nur zweimal im Jahr.
            meaning: On draught only twice a year.
          - target: Im Januar und im Oktober.
            meaning: In January and October.
      mett:
        target: Ist das Mett auf dem Brötchen roh?
        english: Is the minced pork on the roll raw?
        responses:
          - target: Ja, mit Zwiebeln.
            meaning: Yes, with onions.
          - target: Ja, sonst wäre es eine Frikadelle.
            meaning: Yes, otherwise it would be a patty.
      name:
        isSmallTalk: true
        target: Was heißt Uerige eigentlich?
        english: What does Uerige actually mean?
        responses:
          - target: Schlecht gelaunt, wie der erste Wirt.
            meaning: Grumpy, like the first landlord.
          - target: Schauen Sie mich an.
            meaning: Look at me.
  fuechschen:
    name: Brauerei im Füchschen
    kind: Brewery Tavern
    scenario: restaurant
    position: [51.2296, 6.7753]
    matchRadiusM: 35
    note: >-
      The “little fox” on Ratinger Strasse brews its own beer, and “ein Alt” is all you need say. Join a shared table and keep your mat, as
      the waiter’s pencil marks on it are your bill. For hearty food, ask for the “Haxe”, the pork knuckle.
    phrases:
      knuckle:
        target: Ein Eisbein und ein Füchschen Alt.
        english: A boiled pork knuckle and a Füchschen Alt.
        responses:
          - target: Mit Sauerkraut und Püree?
            meaning: With sauerkraut and mash?
          - target: Das Alt kommt zuerst.
            meaning: The beer comes first.
      mustard:
        target: Ist das im Topf Düsseldorfer Senf?
        english: Is that Düsseldorf mustard in the pot?
        responses:
          - target: Ja, der ist scharf.
            meaning: Yes, it’s hot.
          - target: Ja, bei uns heißt er Mostert.
            meaning: Yes, we call it Mostert.
      christmas:
        target: Haben Sie schon das Weihnachtsbier?
        english: Do you have the Christmas beer yet?
        responses:
          - target: Ja, in der Flasche.
            meaning: Yes, in bottles.
          - target: Erst ab November.
            meaning: Not until November.
      silver:
        target: Was ist das Silberfüchschen?
        english: What’s the Silver Fox?
        responses:
          - target: Unser Weizenbier.
            meaning: Our wheat beer.
          - target: Etwas für Leute, die kein Alt mögen.
            meaning: Something for people who don’t like Alt.
  schumacher:
    name: Brauerei Schumacher
    kind: Brewery Tavern
    scenario: restaurant
    position: [51.2217, 6.7853]
    matchRadiusM: 40
    note: >-
      The oldest Altbier house brewery is calmer than its old-town rivals and has a courtyard. Call the waiter “Köbes”, and lay your mat
      over the glass when you have had enough. The stronger “Latzenbier” is tapped only on special days.
    phrases:
      bottle:
        target: Eine Literflasche Alt zum Mitnehmen, bitte.
        english: A litre bottle of Alt to take away, please.
        responses:
          - target: Kühl stellen und bald trinken.
            meaning: Keep it cool and drink it soon.
          - target: Die gibt es vorne in der Schwemme.
            meaning: They’re at the front bar.
      latzen:
        target: Gibt es heute Latzenbier?
        english: Is the strong Latzenbier on today?
        responses:
          - target: Nur an drei Tagen im Jahr.
            meaning: Only three days a year.
          - target: Ja, darum ist es so voll.
            meaning: Yes, that’s why it’s so full.
      roast:
        target: Was ist der Senfrostbraten?
        english: What’s the mustard steak?
        responses:
          - target: Rindfleisch mit Senfkruste.
            meaning: Beef with a mustard crust.
          - target: Ein Steak mit Senf und Zwiebeln, typisch Düsseldorf.
            meaning: A steak with mustard and onions, typical of Düsseldorf.
      old:
        isSmallTalk: true
        target: Warum heißt das Bier Alt?
        english: Why is the beer called “old”?
        responses:
          - target: Wegen der alten Brauart.
            meaning: Because of the old way of brewing.
          - target: Keine Sorge, es ist frisch.
            meaning: Don’t worry, it’s fresh.
  kabueffke:
    name: Et Kabüffke
    scenario: bar
    position: [51.2252, 6.7726]
    matchRadiusM: 25
    note: >-
      This tiny bar opposite Uerige serves Killepitsch, the city’s herbal liqueur. When it is full, order through the street hatch.
    phrases:
      hatch:
        target: Zwei Killepitsch durchs Fenster, bitte.
        english: Two Killepitsch through the hatch, please.
        responses:
          - target: Die Gläser bitte zurück.
            meaning: Glasses back, please.
          - target: Eiskalt?
            meaning: Ice cold?
      taste:
        target: Ist Killepitsch eher süß oder bitter?
        english: Is Killepitsch more sweet or bitter?
        responses:
          - target: Erst süß, dann bitter.
            meaning: Sweet first, then bitter.
          - target: Beides, und ziemlich stark.
            meaning: Both, and pretty strong.
      gift:
        target: Verkaufen Sie die rote Flasche auch in klein?
        english: Do you sell the red bottle in a small size?
        responses:
          - target: Ja, nebenan im Laden.
            meaning: Yes, in the shop next door.
          - target: Ja, sogar ganz winzig.
            meaning: Yes, even a tiny one.
      herbs:
        isSmallTalk: true
        target: Wie viele Kräuter stecken in dem Likör?
        english: How many herbs are in the liqueur?
        responses:
          - target: Fast hundert, wenn man die Beeren mitzählt.
            meaning: Nearly a hundred, counting the berries.
          - target: Das Rezept ist geheim.
            meaning: The recipe is secret.
  carlsplatz:
    name: Carlsplatz
    scenario: market
    position: [51.2236, 6.7732]
    matchRadiusM: 60
    note: >-
      This roofed market at the edge of the old town is a favourite for lunch. Each stall has its own few standing tables, so eat where you
      bought. Say “zum Hieressen” to stay, and look for “Reibekuchen”, potato fritters with apple sauce.
    phrases:
      fritters:
        target: Drei Reibekuchen mit Apfelmus, bitte.
        english: Three potato fritters with apple sauce, please.
        responses:
          - target: Kommen frisch aus der Pfanne.
            meaning: They’re coming fresh from the pan.
          - target: Auch Schwarzbrot dazu?
            meaning: Dark bread with them too?
      mussels:
        target: Haben Sie Muscheln auf rheinische Art?
        english: Do you have Rhineland-style mussels?
        responses:
          - target: Ja, in Weißwein.
            meaning: Yes, in white wine.
          - target: Erst wieder im Herbst.
            meaning: Not again until autumn.
      mustard:
        target: Wo gibt es den Senf im grauen Steintopf?
        english: Where can I get the mustard in the grey stone pot?
        responses:
          - target: Am Gewürzstand.
            meaning: At the spice stall.
          - target: Im Senfladen, eine Straße weiter.
            meaning: At the mustard shop, one street on.
      potatoes:
        target: Welche Kartoffeln kommen vom Niederrhein?
        english: Which potatoes are from the Lower Rhine?
        responses:
          - target: Diese beiden Sorten.
            meaning: These two varieties.
          - target: Fast alle, fest oder mehlig?
            meaning: Nearly all; waxy or floury?
  hinkel:
    name: Bäckerei Hinkel
    scenario: bakery
    position: [51.223, 6.7738]
    matchRadiusM: 40
    note: >-
      The queue at this family bakery near Carlsplatz is long but quick. Staff come along the line, so have your question ready.
    phrases:
      roeggelchen:
        target: Zwei Röggelchen, bitte.
        english: Two Rhineland rye rolls, please.
        responses:
          - target: Die hängen immer zu zweit zusammen.
            meaning: They always come joined in pairs.
          - target: Schön dunkel?
            meaning: Nice and dark?
      black:
        target: Ein rheinisches Schwarzbrot, geschnitten.
        english: A Rhineland black bread, sliced.
        responses:
          - target: Ein halbes Pfund oder mehr?
            meaning: A quarter kilo or more?
          - target: Das hält eine Woche.
            meaning: It keeps for a week.
      weckmann:
        target: Backen Sie schon Weckmänner?
        english: Are you baking the sweet dough men yet?
        responses:
          - target: Ja, mit Pfeife.
            meaning: Yes, with the pipe.
          - target: Erst zu Sankt Martin.
            meaning: Not until St Martin’s Day.
      window:
        target: Kann man die Brotfiguren aus dem Schaufenster kaufen?
        english: Can you buy the bread figures in the window?
        responses:
          - target: Auf Bestellung, ja.
            meaning: To order, yes.
          - target: Die sind nur Dekoration.
            meaning: They’re only decoration.
  hauptbahnhof:
    name: Düsseldorf Hauptbahnhof
    englishName: Düsseldorf Central Station
    scenario: train_station
    position: [51.2199, 6.7943]
    matchRadiusM: 190
    note: >-
      One long passage links all the platforms. Leave on the city side for the Japanese quarter, or go underground for the old town.
    phrases:
      old-town:
        target: Ist Heinrich-Heine-Allee die Station für die Altstadt?
        english: Is Heinrich-Heine-Allee the stop for the old town?
        responses:
          - target: Ja, die dritte von hier.
            meaning: Yes, the third from here.
          - target: Ja, fast jede U-Bahn hält dort.
            meaning: Yes, nearly every underground stops there.
      japanese:
        target: Welcher Ausgang führt ins japanische Viertel?
        english: Which exit leads to the Japanese quarter?
        responses:
          - target: Der vordere, dann in die Immermannstraße.
            meaning: The front one, then into Immermannstrasse.
          - target: Richtung Innenstadt, fünf Minuten.
            meaning: Towards the centre, five minutes.
      wuppertal:
        target: Welcher Zug bringt mich zur Schwebebahn in Wuppertal?
        english: Which train takes me to the Wuppertal suspension railway?
        responses:
          - target: Der Regionalexpress, er braucht zwanzig Minuten.
            meaning: The regional express; it takes twenty minutes.
          - target: Die S acht, die hält aber überall.
            meaning: The S8, but it stops everywhere.
      amsterdam:
        target: Fährt der Zug nach Amsterdam die normale Strecke?
        english: Is the Amsterdam train taking the normal route?
        responses:
          - target: Ja, über Arnheim.
            meaning: Yes, via Arnhem.
          - target: Nein, er wird umgeleitet.
            meaning: No, it’s being diverted.
  airport:
    name: Flughafen Düsseldorf
    englishName: Düsseldorf Airport
    scenario: airport
    position: [51.2783, 6.7656]
    matchRadiusM: 1300
    note: >-
      There are two stations. The S-Bahn stops under the terminal, while main-line trains use a station reached by the hanging SkyTrain.
    phrases:
      skytrain:
        target: Brauche ich für die Hängebahn zum Bahnhof ein Ticket?
        english: Do I need a ticket for the SkyTrain to the station?
        responses:
          - target: Ja, Ihre Zugfahrkarte reicht meistens.
            meaning: Yes, your train ticket is usually enough.
          - target: Ja, der Automat steht an der Haltestelle.
            meaning: Yes, the machine’s at the stop.
      below:
        target: Fährt die S-Bahn unter dem Terminal heute?
        english: Is the S-Bahn under the terminal running today?
        responses:
          - target: Ja, zum Hauptbahnhof.
            meaning: Yes, to the main station.
          - target: Nein, fahren Sie zum Fernbahnhof.
            meaning: No, go to the main-line station.
      weeze:
        target: Ist Weeze derselbe Flughafen?
        english: Is Weeze the same airport?
        responses:
          - target: Nein, der liegt an der Grenze zu Holland.
            meaning: No, that’s on the Dutch border.
          - target: Nein, dorthin fährt man eine Stunde.
            meaning: No, it’s an hour’s drive away.
      fair:
        target: Welcher Bus fährt zur Düsseldorfer Messe?
        english: Which bus goes to the Düsseldorf trade fair?
        responses:
          - target: Der Messebus, er hält vor der Ankunftshalle.
            meaning: The fair shuttle; it stops outside arrivals.
          - target: Heute keiner, nehmen Sie ein Taxi.
            meaning: None today; take a taxi.
