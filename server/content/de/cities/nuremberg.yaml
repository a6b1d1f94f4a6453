name: Nuremberg
localName: Nürnberg
countryCode: DE
position: [49.4539, 11.0775]
radiusKm: 12
venues:
  kaiserburg:
    name: Kaiserburg
    englishName: Imperial Castle
    kind: Castle
    scenario: museum
    position: [49.4579, 11.0759]
    matchRadiusM: 140
    note: >-
      A steep cobbled climb leads to the imperial castle, simply “die Burg” to locals. The courtyards are open, but the halls, well and
      tower need a ticket. Ask when the “Tiefer Brunnen” is next demonstrated, and plan the rest around it.
    phrases:
      tower:
        target: Gilt die Karte auch für den Sinwellturm?
        english: Is the ticket valid for the Sinwell Tower too?
        responses:
          - target: Ja, das ist die Kombikarte.
            meaning: Yes, that’s the combined ticket.
          - target: Nein, nur für die Säle.
            meaning: No, only for the halls.
      well:
        target: Wann wird der Tiefe Brunnen vorgeführt?
        english: When is the Deep Well demonstrated?
        responses:
          - target: Jede halbe Stunde.
            meaning: Every half hour.
          - target: Gleich, warten Sie vor dem Häuschen.
            meaning: Shortly; wait outside the little house.
      hoof:
        target: Wo ist der Hufabdruck in der Mauer?
        english: Where’s the hoofprint in the wall?
        responses:
          - target: Beim Fünfeckturm.
            meaning: By the Pentagonal Tower.
          - target: Dort, wo der Raubritter gesprungen sein soll.
            meaning: Where the robber knight is said to have jumped.
      chapel:
        isSmallTalk: true
        target: Warum hat die Kapelle zwei Stockwerke?
        english: Why does the chapel have two storeys?
        responses:
          - target: Oben saß der Kaiser, unten das Gefolge.
            meaning: The emperor sat above, his retinue below.
          - target: So blieb der Adel unter sich.
            meaning: It kept the nobility apart.
  duerer-haus:
    name: Albrecht-Dürer-Haus
    englishName: Albrecht Dürer’s House
    scenario: museum
    position: [49.4571, 11.0738]
    matchRadiusM: 35
    note: >-
      Dürer lived and worked in this half-timbered house, though the paintings are copies. Take the audio guide, told in the voice of his
      wife Agnes, and ask “Wird heute gedruckt?” at the desk. Leave the press to the demonstrator, and mind the old stairs.
    phrases:
      agnes:
        target: Führt heute Dürers Frau Agnes durchs Haus?
        english: Is Dürer’s wife Agnes giving the tour today?
        responses:
          - target: Ja, im Kostüm.
            meaning: Yes, in costume.
          - target: Heute nur im Audioguide.
            meaning: Only on the audio guide today.
      press:
        target: Wird heute an der Presse gedruckt?
        english: Is anyone printing on the press today?
        responses:
          - target: Ja, oben in der Werkstatt.
            meaning: Yes, up in the workshop.
          - target: Erst am Nachmittag wieder.
            meaning: Not again until the afternoon.
      originals:
        target: Wo in Nürnberg hängen echte Gemälde von Dürer?
        english: Where in Nuremberg are there real Dürer paintings?
        responses:
          - target: Im Germanischen Nationalmuseum.
            meaning: At the Germanisches Nationalmuseum.
          - target: Im Nationalmuseum, wir haben hier nur Kopien.
            meaning: At the Nationalmuseum; we only have copies here.
      hare:
        isSmallTalk: true
        target: Was hat es mit dem dicken Hasen draußen auf sich?
        english: What’s the fat hare outside about?
        responses:
          - target: Eine moderne Antwort auf Dürer.
            meaning: A modern response to Dürer.
          - target: Das ist moderne Kunst, die mag nicht jeder.
            meaning: It’s modern art; not everyone likes it.
  nationalmuseum:
    name: Germanisches Nationalmuseum
    englishName: Germanic National Museum
    scenario: museum
    position: [49.4483, 11.0765]
    matchRadiusM: 120
    note: >-
      This enormous museum of German culture has grown around a monastery. Some departments close for refurbishment, so ask for a marked
      plan.
    phrases:
      globe:
        target: Wo steht der älteste Globus der Welt?
        english: Where’s the world’s oldest globe?
        responses:
          - target: Oben, bei der Renaissance.
            meaning: Upstairs, in the Renaissance section.
          - target: Ich markiere Ihnen den Saal auf dem Plan.
            meaning: I’ll mark the room on the plan for you.
      instruments:
        target: Ist der Saal mit den Musikinstrumenten offen?
        english: Is the musical instrument hall open?
        responses:
          - target: Ja, hinten im Erdgeschoss.
            meaning: Yes, at the back on the ground floor.
          - target: Der Teil wird gerade saniert.
            meaning: That part is being renovated.
      monastery:
        isSmallTalk: true
        target: Gehört der Kreuzgang zum alten Kloster?
        english: Is the cloister part of the old monastery?
        responses:
          - target: Ja, auch die Kirche.
            meaning: Yes, and the church too.
          - target: Ja, das Museum wurde drumherum gebaut.
            meaning: Yes, the museum was built around it.
      columns:
        isSmallTalk: true
        target: Was steht auf den weißen Säulen draußen?
        english: What’s written on the white columns outside?
        responses:
          - target: Die Menschenrechte.
            meaning: The human rights articles.
          - target: Je ein Artikel, in zwei Sprachen.
            meaning: One article each, in two languages.
  memorium:
    name: Memorium Nürnberger Prozesse
    englishName: Nuremberg Trials Memorial
    kind: Memorial
    scenario: museum
    position: [49.4546, 11.0484]
    matchRadiusM: 70
    note: >-
      The Nuremberg trials were held in this courthouse; ask for “Saal sechshundert”, Courtroom 600. Take the audio guide, which supplies
      the English for the detailed exhibition upstairs. Sit quietly in the courtroom, and do not pose or joke for photographs.
    phrases:
      courtroom:
        target: Kann man Saal sechshundert gerade betreten?
        english: Can you enter Courtroom 600 now?
        responses:
          - target: Ja, im zweiten Stock.
            meaning: Yes, on the second floor.
          - target: Gleich, nach der Vorführung.
            meaning: Shortly, after the presentation.
      grounds:
        target: Wie komme ich von hier zum Reichsparteitagsgelände?
        english: How do I get to the Nazi rally grounds from here?
        responses:
          - target: Zum Hauptbahnhof, dann mit der Straßenbahn.
            meaning: To the main station, then by tram.
          - target: Am besten mit dem Taxi, das liegt am anderen Ende der Stadt.
            meaning: Best by taxi; it’s at the other end of the city.
      dock:
        isSmallTalk: true
        target: Wo saßen die Angeklagten?
        english: Where did the defendants sit?
        responses:
          - target: Links, vor der kleinen Tür.
            meaning: On the left, in front of the small door.
          - target: Teile der Bank sehen Sie oben.
            meaning: You can see parts of the dock upstairs.
      changed:
        isSmallTalk: true
        target: Sieht der Gerichtssaal noch aus wie damals?
        english: Does the courtroom still look as it did then?
        responses:
          - target: Nicht ganz, er wurde zurückgebaut.
            meaning: Not quite; it was converted back.
          - target: Damals war er größer.
            meaning: It was larger then.
  lorenzkirche:
    name: St. Lorenz
    englishName: St Lawrence’s Church
    kind: Church
    scenario: place_of_worship
    position: [49.451, 11.0785]
    matchRadiusM: 60
    note: >-
      This Gothic church is Lutheran but kept its medieval art. Have some change ready at the entrance, where visitors are asked to help
      with its upkeep. Ask for the “Engelsgruß”, Veit Stoss’s hanging Annunciation, and stay seated if prayers begin.
    phrases:
      upkeep-contribution:
        target: Wo zahle ich den Beitrag für den Erhalt der Kirche?
        english: Where do I pay the contribution towards the church’s upkeep?
        responses:
          - target: Gleich hier am Eingang, vielen Dank.
            meaning: Right here at the entrance, thank you.
          - target: Zum Gottesdienst müssen Sie nichts zahlen.
            meaning: You don’t have to pay to attend the service.
      rose:
        target: Wann fällt das Licht durch die Rosette?
        english: When does the light come through the rose window?
        responses:
          - target: Am späten Nachmittag.
            meaning: In the late afternoon.
          - target: Gegen Abend, sie zeigt nach Westen.
            meaning: Towards evening; it faces west.
      annunciation:
        isSmallTalk: true
        target: Ist das im Chor der Engelsgruß von Veit Stoß?
        english: Is that Veit Stoss’s Annunciation in the choir?
        responses:
          - target: Ja, aus Lindenholz.
            meaning: Yes, in limewood.
          - target: Ja, schauen Sie ihn sich auch von hinten an.
            meaning: Yes, look at it from behind too.
      kraft:
        isSmallTalk: true
        target: Wer trägt das Sakramentshaus auf dem Rücken?
        english: Who’s carrying the tabernacle on his back?
        responses:
          - target: Adam Kraft, der Bildhauer selbst.
            meaning: Adam Kraft, the sculptor himself.
          - target: Der Meister und zwei Gesellen.
            meaning: The master and two journeymen.
      war:
        isSmallTalk: true
        target: Wie hat die Kunst hier den Krieg überstanden?
        english: How did the art here survive the war?
        responses:
          - target: Im Bunker unter der Burg.
            meaning: In the bunker under the castle.
          - target: Manches wurde eingemauert.
            meaning: Some of it was walled in.
  hauptmarkt:
    name: Hauptmarkt
    englishName: Main Market Square
    scenario: market
    position: [49.4539, 11.0774]
    matchRadiusM: 80
    note: >-
      Red-and-white stalls sell produce here until the Christmas market takes over in Advent. Ask for “Drei im Weggla”, three little
      sausages in a roll, or “Elisenlebkuchen” for the best gingerbread. Turn the ring in the fountain’s railing for luck, and look up at
      the clock at noon.
    phrases:
      three:
        target: Drei im Weggla, bitte.
        english: Three little sausages in a roll, please.
        responses:
          - target: Mit Senf?
            meaning: With mustard?
          - target: Auch Kraut drauf?
            meaning: Sauerkraut on it too?
      clock:
        target: Wann ist das Männleinlaufen an der Frauenkirche?
        english: When do the little figures parade on the church clock?
        responses:
          - target: Punkt zwölf.
            meaning: Twelve on the dot.
          - target: Das ist heute schon vorbei, erst morgen wieder.
            meaning: It’s over for today; not again until tomorrow.
      gingerbread:
        target: Sind das echte Elisenlebkuchen?
        english: Are those real Elisen gingerbreads?
        responses:
          - target: Ja, mit ganz vielen Nüssen.
            meaning: Yes, with lots of nuts.
          - target: Die in der Dose, ja.
            meaning: The ones in the tin are.
      ring:
        isSmallTalk: true
        target: Welchen Ring am Schönen Brunnen muss man drehen?
        english: Which ring on the fountain do you have to turn?
        responses:
          - target: Touristen nehmen den goldenen.
            meaning: Tourists use the gold one.
          - target: Wir Nürnberger drehen den schwarzen gegenüber.
            meaning: We locals turn the black one opposite.
  bratwursthaeusle:
    name: Bratwursthäusle
    scenario: restaurant
    position: [49.4549, 11.077]
    matchRadiusM: 30
    note: >-
      Finger-sized sausages are grilled over beechwood in the middle of this little inn. Order by number, and expect to share a table.
    phrases:
      six:
        target: Sechs Rostbratwürste auf dem Zinnteller, bitte.
        english: Six grilled sausages on the pewter plate, please.
        responses:
          - target: Mit Kraut oder Kartoffelsalat?
            meaning: With sauerkraut or potato salad?
          - target: Nur sechs? Die sind klein.
            meaning: Only six? They’re small.
      sour:
        target: Was sind Saure Zipfel?
        english: What are Saure Zipfel?
        responses:
          - target: Würste im Sud aus Essig und Zwiebeln.
            meaning: Sausages poached in vinegar and onions.
          - target: Die gleichen Würste, nur gekocht.
            meaning: The same sausages, only poached.
      horseradish:
        target: Nimmt man dazu Kren oder Senf?
        english: Do you have horseradish or mustard with them?
        responses:
          - target: Der Franke nimmt Kren.
            meaning: Franconians have horseradish.
          - target: Ich bringe beides.
            meaning: I’ll bring both.
      wood:
        isSmallTalk: true
        target: Grillen Sie über Buchenholz?
        english: Do you grill over beechwood?
        responses:
          - target: Ja, das riecht man doch.
            meaning: Yes, you can smell it.
          - target: Immer, darum schmecken sie so.
            meaning: Always; that’s why they taste like this.
  altstadthof:
    name: Hausbrauerei Altstadthof
    kind: Brewery
    scenario: bar
    position: [49.4567, 11.0752]
    matchRadiusM: 40
    note: >-
      This small brewery below the castle revived Nuremberg’s red beer, so start with “ein Rotbier”. Tours of the rock-cut cellars are
      booked separately; ask for the “Felsengänge”. Take a jumper, as they are cold all year.
    phrases:
      red:
        target: Ein Seidla Rotbier, bitte.
        english: A half litre of red beer, please.
        responses:
          - target: Das normale oder das starke?
            meaning: The regular or the strong?
          - target: Kommt sofort, frisch aus dem Keller.
            meaning: Coming right up, fresh from the cellar.
      cellars:
        target: Wo startet die Tour durch die Felsengänge?
        english: Where does the rock cellar tour start?
        responses:
          - target: Nebenan im Laden, da gibt es auch die Karten.
            meaning: In the shop next door, where you also get the tickets.
          - target: Am Dürer-Denkmal.
            meaning: At the Dürer monument.
      whisky:
        target: Kann man Ihren eigenen Whisky probieren?
        english: Can I try your own whisky?
        responses:
          - target: Ja, auch drei Sorten in kleinen Gläsern.
            meaning: Yes, or three kinds in small glasses.
          - target: Ja, mild oder rauchig?
            meaning: Yes, mild or smoky?
      shoulder:
        target: Ist noch ein Schäufele da?
        english: Is there any roast pork shoulder left?
        responses:
          - target: Eins noch, mit Kloß.
            meaning: One more, with a dumpling.
          - target: Das ist mittags schon ausgegangen.
            meaning: It ran out at lunchtime.
  heilig-geist-spital:
    name: Heilig-Geist-Spital
    scenario: restaurant
    position: [49.4528, 11.0796]
    matchRadiusM: 50
    note: >-
      The dining room of this medieval almshouse is built out over the Pegnitz, so ask for a table “am Fenster” when booking. Order
      “Schäufele”, pork shoulder with a dumpling. Franconian wine comes by the “Schoppen”, a generous glass.
    phrases:
      river:
        target: Haben Sie einen Tisch über der Pegnitz?
        english: Do you have a table over the river?
        responses:
          - target: Ja, hinten am Fenster.
            meaning: Yes, at the back by the window.
          - target: Die sind alle vergeben.
            meaning: They’re all taken.
      carp:
        target: Gibt es schon fränkischen Karpfen?
        english: Is Franconian carp in season yet?
        responses:
          - target: Ja, gebacken oder blau.
            meaning: Yes, fried or poached.
          - target: Nur von September bis April.
            meaning: Only from September to April.
      wine:
        target: Einen Silvaner aus dem Bocksbeutel, bitte.
        english: A Silvaner from the flat Franconian bottle, please.
        responses:
          - target: Ein Glas oder die Flasche?
            meaning: A glass or the bottle?
          - target: Gern, der ist fränkisch trocken.
            meaning: Certainly; it’s bone dry.
      jewels:
        isSmallTalk: true
        target: Lagen hier früher die Kronjuwelen?
        english: Were the crown jewels once kept here?
        responses:
          - target: Ja, in der Spitalkirche.
            meaning: Yes, in the almshouse church.
          - target: Ja, heute sind sie in Wien.
            meaning: Yes, they’re in Vienna now.
  spielzeugmuseum:
    name: Spielzeugmuseum
    englishName: Toy Museum
    scenario: museum
    position: [49.4547, 11.0744]
    matchRadiusM: 35
    note: >-
      The toy-making city shows dolls, tin toys and trains in a merchant’s house, mostly behind glass. With children, ask for the
      “Kinderbereich” on the top floor, where they can play. The model railway runs only now and then, so check at the desk.
    phrases:
      play:
        target: Dürfen Kinder unter dem Dach selbst spielen?
        english: Can children play in the attic?
        responses:
          - target: Ja, da darf man alles anfassen.
            meaning: Yes, they can touch everything there.
          - target: Ja, im Sommer auch draußen.
            meaning: Yes, and outside in summer.
      tin:
        target: Wo ist das alte Blechspielzeug?
        english: Where are the old tin toys?
        responses:
          - target: Bei der Technik, weiter oben.
            meaning: With the technical toys, further up.
          - target: Gleich nach den Puppen.
            meaning: Straight after the dolls.
      railway:
        target: Wann fährt die große Modellbahn?
        english: When does the big model railway run?
        responses:
          - target: Nur an wenigen Tagen im Monat.
            meaning: Only a few days a month.
          - target: Heute steht sie leider.
            meaning: It isn’t running today, sorry.
      kitchens:
        target: Haben Sie Nürnberger Puppenküchen?
        english: Do you have Nuremberg dolls’ kitchens?
        responses:
          - target: Ja, mit winzigen Töpfen.
            meaning: Yes, with tiny pots.
          - target: Eine ganze Reihe davon.
            meaning: A whole row of them.
  db-museum:
    name: DB Museum
    englishName: DB Railway Museum
    scenario: museum
    position: [49.4455, 11.0745]
    matchRadiusM: 90
    note: >-
      Germany’s railway museum keeps its locomotives in the main building and a hall across the road, so hold on to your ticket. Ask when
      the “Modellbahn” is next demonstrated, and for “KIBALA” if you have children. Climb aboard only where a sign invites you.
    phrases:
      yard:
        target: Ist das Freigelände mit den Loks offen?
        english: Is the outdoor locomotive yard open?
        responses:
          - target: Ja, über die Straße.
            meaning: Yes, across the road.
          - target: Erst ab dem Frühjahr.
            meaning: Not until spring.
      adler:
        target: Steht der Adler gerade im Museum?
        english: Is the Adler locomotive in the museum just now?
        responses:
          - target: Ja, ein Nachbau.
            meaning: Yes, a replica.
          - target: Ja, in der Fahrzeughalle.
            meaning: Yes, in the vehicle hall.
      royal:
        target: Kann man in König Ludwigs Salonwagen schauen?
        english: Can you look into King Ludwig’s saloon coach?
        responses:
          - target: Ja, durch die Fenster.
            meaning: Yes, through the windows.
          - target: Ja, aber nicht einsteigen.
            meaning: Yes, but you can’t board.
      ride:
        target: Wo können Kinder mit der kleinen Bahn fahren?
        english: Where can children ride the little train?
        responses:
          - target: Oben im Kinderland.
            meaning: Upstairs in the children’s area.
          - target: Oben, die nächste Fahrt ist um zwei.
            meaning: Upstairs; the next ride is at two.
  hauptbahnhof:
    name: Nürnberg Hauptbahnhof
    englishName: Nuremberg Central Station
    scenario: train_station
    position: [49.446, 11.0825]
    matchRadiusM: 200
    note: >-
      Take the underpass signed “Altstadt” from the concourse straight to the city wall. One regional tariff, the VGN, covers Bamberg and
      Rothenburg; ask for a “TagesTicket Plus” if you are going in company. It is not valid on ICE trains.
    phrases:
      rothenburg:
        target: Wie oft muss ich bis Rothenburg umsteigen?
        english: How many changes is it to Rothenburg?
        responses:
          - target: Zweimal, in Ansbach und Steinach.
            meaning: Two, at Ansbach and Steinach.
          - target: Ob der Tauber? Meistens zweimal.
            meaning: Ob der Tauber? Usually two.
      bamberg:
        target: Gilt das Tagesticket bis Bamberg?
        english: Is the day ticket valid to Bamberg?
        responses:
          - target: Ja, wenn es für das ganze Netz gilt.
            meaning: Yes, if it’s for the whole network.
          - target: Ja, aber nicht im Fernverkehr.
            meaning: Yes, but not on long-distance trains.
      craft:
        target: Wo ist die Unterführung zum Handwerkerhof?
        english: Where’s the underpass to the Craftsmen’s Yard?
        responses:
          - target: Runter und Richtung Königstor.
            meaning: Down and towards Königstor.
          - target: Immer Richtung Altstadt, beim dicken Turm.
            meaning: Head for the old town; it’s by the fat tower.
      driverless:
        isSmallTalk: true
        target: Fährt die U-Bahn zum Flughafen ohne Fahrer?
        english: Is the underground to the airport driverless?
        responses:
          - target: Ja, Sie können ganz vorne sitzen.
            meaning: Yes, you can sit right at the front.
          - target: Ja, nehmen Sie die U zwei.
            meaning: Yes, take the U2.
  airport:
    name: Albrecht Dürer Airport Nürnberg
    englishName: Nuremberg Airport
    scenario: airport
    position: [49.494, 11.078]
    matchRadiusM: 1000
    note: >-
      The U2 underground is at this compact airport’s door and reaches the main station in under a quarter of an hour. Buy a Nuremberg city
      ticket before going down, as there are no barriers to remind you. The trains are driverless, so never force the closing doors.
    phrases:
      castle:
        target: Welche Station liegt der Burg am nächsten?
        english: Which stop is nearest the castle?
        responses:
          - target: Lorenzkirche, dann zu Fuß bergauf.
            meaning: Lorenzkirche, then uphill on foot.
          - target: Fahren Sie bis Rathenauplatz, dann mit dem Bus.
            meaning: Go to Rathenauplatz, then take the bus.
      fair:
        target: Wie komme ich von hier zur Nürnberger Messe?
        english: How do I get to the Nuremberg exhibition centre?
        responses:
          - target: Steigen Sie am Hauptbahnhof in die U eins um.
            meaning: Change to the U1 at the main station.
          - target: Zur Messe fährt heute ein Bus.
            meaning: There’s a bus to the fair today.
      erlangen:
        target: Gibt es einen Bus nach Erlangen?
        english: Is there a bus to Erlangen?
        responses:
          - target: Ja, die Linie dreißig.
            meaning: Yes, route thirty.
          - target: Ja, draußen vor der Halle.
            meaning: Yes, outside the hall.
      gingerbread:
        target: Darf die Dose Lebkuchen ins Handgepäck?
        english: Can the tin of gingerbread go in hand luggage?
        responses:
          - target: Ja, nur der Glühwein nicht.
            meaning: Yes, just not the mulled wine.
          - target: Ja, wir schauen vielleicht hinein.
            meaning: Yes; we may look inside.
