name: Heidelberg
countryCode: DE
position: [49.4106, 8.6947]
radiusKm: 9
venues:
  schloss:
    name: Schloss Heidelberg
    englishName: Heidelberg Castle
    kind: Castle
    scenario: museum
    position: [49.4106, 8.7153]
    matchRadiusM: 170
    note: >-
      The “Schlossticket” covers the courtyard, the Great Tun and the funicular from Kornmarkt, so keep it for the ride down. Furnished
      rooms are seen only on a tour; ask for a “Führung” when you pay. Do not climb on the ruined walls.
    phrases:
      tun:
        target: Wo geht es zum Großen Fass?
        english: Which way to the Great Tun?
        responses:
          - target: Im Hof die Rampe hinunter.
            meaning: Down the ramp in the courtyard.
          - target: Noch ein Stück weiter, das hier ist nur das kleine.
            meaning: A bit further on; this is only the small one.
      footprint:
        target: Wo ist der Fußabdruck des Ritters?
        english: Where’s the knight’s footprint?
        responses:
          - target: Auf der großen Terrasse.
            meaning: On the great terrace.
          - target: Da vorne, probieren Sie, ob er passt.
            meaning: Just ahead; see if it fits.
      tower:
        isSmallTalk: true
        target: Wer hat den Turm gesprengt?
        english: Who blew up the tower?
        responses:
          - target: Französische Truppen.
            meaning: French troops.
          - target: Die Franzosen, vor über dreihundert Jahren.
            meaning: The French, over three hundred years ago.
      gate:
        isSmallTalk: true
        target: Welches Tor wurde für die englische Prinzessin gebaut?
        english: Which gate was built for the English princess?
        responses:
          - target: Das Elisabethentor im Garten.
            meaning: The Elizabeth Gate in the garden.
          - target: Das dort, angeblich in einer Nacht.
            meaning: That one, supposedly in one night.
      dwarf:
        isSmallTalk: true
        target: Wer ist der kleine Mann neben dem Fass?
        english: Who’s the little man beside the barrel?
        responses:
          - target: Das ist Perkeo, der hat früher den Wein bewacht.
            meaning: That’s Perkeo; he used to guard the wine.
          - target: Der Wächter, er starb angeblich an einem Glas Wasser.
            meaning: The keeper; he supposedly died of a glass of water.
  apotheken-museum:
    name: Deutsches Apotheken-Museum
    englishName: German Pharmacy Museum
    scenario: museum
    position: [49.4107, 8.7159]
    matchRadiusM: 25
    note: >-
      Enter the pharmacy museum from the castle courtyard, keeping your castle ticket handy. Ask for the “Offizin” to find the old shop
      interiors, and leave their drawers and jars alone. Nothing is dispensed here, so go down to town for real medicine.
    phrases:
      ticket:
        target: Reicht die Schlosskarte für das Apothekenmuseum?
        english: Does the castle ticket cover the pharmacy museum?
        responses:
          - target: Ja, kommen Sie herein.
            meaning: Yes, come in.
          - target: Ja, nur Führungen kosten extra.
            meaning: Yes, only tours cost extra.
      laboratory:
        target: Ist das Labor im Turm?
        english: Is the laboratory in the tower?
        responses:
          - target: Ja, am Ende die Stufen runter.
            meaning: Yes, down the steps at the end.
          - target: Ja, im runden Gewölbe.
            meaning: Yes, in the round vault.
      unicorn:
        isSmallTalk: true
        target: Hat man Einhorn wirklich als Medizin verkauft?
        english: Was unicorn really sold as medicine?
        responses:
          - target: Ja, in Wahrheit war es ein Narwalzahn.
            meaning: Yes, it was really narwhal tusk.
          - target: Ja, und sehr teuer.
            meaning: Yes, and at a high price.
      crocodile:
        isSmallTalk: true
        target: Warum hängt ein Krokodil an der Decke?
        english: Why is a crocodile hanging from the ceiling?
        responses:
          - target: Das sollte Kunden beeindrucken.
            meaning: It was meant to impress customers.
          - target: Es stand für Mittel aus fernen Ländern.
            meaning: It stood for remedies from distant lands.
  alte-bruecke:
    name: Alte Brücke
    englishName: Old Bridge
    kind: Bridge
    scenario: outdoor_sight
    position: [49.4142, 8.7095]
    matchRadiusM: 100
    note: >-
      Cross this sandstone bridge for the classic view of the castle, watching for cyclists. The bronze monkey by the gate is the
      “Brückenaffe”. Wait your turn to put your head inside his. Touching the mirror is said to bring wealth, and his fingers a return to
      Heidelberg.
    phrases:
      path:
        target: Beginnt drüben der Schlangenweg?
        english: Does the Snake Path start on the other side?
        responses:
          - target: Ja, gleich über die Straße.
            meaning: Yes, just across the road.
          - target: Ja, er ist aber sehr steil.
            meaning: Yes, but it’s very steep.
      fireworks:
        target: Sieht man von hier die Schlossbeleuchtung?
        english: Can you see the castle illuminations from here?
        responses:
          - target: Nein, die Brücke ist dann gesperrt.
            meaning: No, the bridge is closed then.
          - target: Vom Ufer gegenüber sieht man sie besser.
            meaning: You see them better from the opposite bank.
      solar:
        target: Wo legt das Solarschiff ab?
        english: Where does the solar boat leave from?
        responses:
          - target: Gleich unten neben der Brücke.
            meaning: Just below, beside the bridge.
          - target: Es fährt erst ab dem Frühling.
            meaning: It doesn’t run until spring.
      monkey:
        isSmallTalk: true
        target: Was bringt es, den Spiegel des Affen zu berühren?
        english: What do you get for touching the monkey’s mirror?
        responses:
          - target: Angeblich Geld.
            meaning: Money, supposedly.
          - target: Reichtum, und die Mäuse bringen Kindersegen.
            meaning: Wealth, and the mice bring you children.
  studentenkarzer:
    name: Studentenkarzer
    englishName: Student Prison
    scenario: museum
    position: [49.4114, 8.7066]
    matchRadiusM: 35
    note: >-
      Unruly students were locked up here until 1914 and painted every wall; do not touch their work or add your own. Ask for the “Karzer”
      in Augustinergasse, behind the Old University. Check at the desk whether the “Alte Aula”, the Great Hall, is open too.
    phrases:
      aula:
        target: Gilt die Karte auch für die Alte Aula?
        english: Is the ticket valid for the Great Hall too?
        responses:
          - target: Ja, wenn sie frei ist.
            meaning: Yes, if it’s not in use.
          - target: Heute ist dort eine Feier.
            meaning: There’s a ceremony there today.
      offences:
        isSmallTalk: true
        target: Wofür kam man in den Karzer?
        english: What got you sent to the student prison?
        responses:
          - target: Für nächtliche Ruhestörung.
            meaning: Disturbing the peace at night.
          - target: Für Duelle und Streiche.
            meaning: Duels and pranks.
      profiles:
        isSmallTalk: true
        target: Wer hat die schwarzen Köpfe gemalt?
        english: Who painted the black profiles?
        responses:
          - target: Die Studenten selbst.
            meaning: The students themselves.
          - target: Die Häftlinge, oft mit Ruß.
            meaning: The inmates, often with soot.
      lectures:
        isSmallTalk: true
        target: Durften die Studenten trotzdem zur Vorlesung?
        english: Could the students still go to lectures?
        responses:
          - target: Ja, danach mussten sie zurück.
            meaning: Yes, then they had to come back.
          - target: Ja, viele fanden es hier lustig.
            meaning: Yes, many found it fun here.
  heiliggeistkirche:
    name: Heiliggeistkirche
    englishName: Church of the Holy Spirit
    kind: Church
    scenario: place_of_worship
    position: [49.4121, 8.7096]
    matchRadiusM: 45
    note: >-
      Stalls have nestled between this church’s buttresses since the Middle Ages, but inside it is a quiet Protestant parish church. Ask the
      attendant “Kann man auf den Turm?” for a close view of the castle. The stairs are narrow, so let others pass at the landings.
    phrases:
      tower-payment:
        target: Bezahle ich den Eintritt für den Turm bei Ihnen?
        english: Do I pay you here for the tower?
        responses:
          - target: Ja, ich zeige Ihnen dann die Treppe.
            meaning: Yes, then I’ll show you the stairs.
          - target: Ja, aber erst nach der Andacht.
            meaning: Yes, but not until after prayers.
      pretzels:
        target: Wo sind die Brezeln in die Außenwand gemeißelt?
        english: Where are the pretzels carved in the outside wall?
        responses:
          - target: Auf der Seite zur Hauptstraße.
            meaning: On the Hauptstrasse side.
          - target: Zwischen den Läden, sie dienten als Maß für die Bäcker.
            meaning: Between the stalls; they set the size for the bakers.
      physics:
        target: Welches ist das Fenster mit Einsteins Formel?
        english: Which is the window with Einstein’s formula?
        responses:
          - target: Das rote im Seitenschiff.
            meaning: The red one in the aisle.
          - target: Dort, mit dem Datum von Hiroshima.
            meaning: There, with the date of Hiroshima.
      library:
        isSmallTalk: true
        target: Stand die berühmte Bibliothek auf den Emporen?
        english: Was the famous library kept in the galleries?
        responses:
          - target: Ja, bis sie nach Rom kam.
            meaning: Yes, until it went to Rome.
          - target: Ja, darum sind sie so breit.
            meaning: Yes, that’s why they’re so wide.
      wall:
        isSmallTalk: true
        target: War die Kirche früher durch eine Mauer geteilt?
        english: Was the church once divided by a wall?
        responses:
          - target: Ja, in katholisch und evangelisch.
            meaning: Yes, into Catholic and Protestant.
          - target: Ja, über zweihundert Jahre lang.
            meaning: Yes, for over two hundred years.
  philosophenweg:
    name: Philosophenweg
    englishName: Philosophers’ Walk
    kind: Viewpoint
    scenario: outdoor_sight
    position: [49.4155, 8.703]
    matchRadiusM: 400
    note: >-
      This sunny hillside path needs no ticket, but take water and good shoes for the steep start from Neuenheim. Ask for the “Schlangenweg”
      to come down by the steps to the Old Bridge. The gardens on either side are mostly private, fruit and all.
    phrases:
      garden:
        target: Ist es noch weit zum Philosophengärtchen?
        english: Is it much further to the Philosophers’ Garden?
        responses:
          - target: Nur noch um die Kurve.
            meaning: Just round the bend.
          - target: Das Schlimmste haben Sie geschafft.
            meaning: You’ve done the worst bit.
      down:
        target: Wo zweigt der Weg zur Alten Brücke ab?
        english: Where does the path to the Old Bridge branch off?
        responses:
          - target: Weiter vorne rechts, bei den Stufen.
            meaning: Further on, by the steps on the right.
          - target: In zehn Minuten, zwischen den Mauern.
            meaning: In ten minutes, between the walls.
      hill:
        target: Geht es hier auf den Heiligenberg?
        english: Is this the way up the Heiligenberg?
        responses:
          - target: Ja, noch gut eine halbe Stunde.
            meaning: Yes, a good half hour more.
          - target: Ja, durch den Wald hinauf.
            meaning: Yes, up through the woods.
      parrots:
        isSmallTalk: true
        target: Sind das wirklich Papageien in den Bäumen?
        english: Are those really parrots in the trees?
        responses:
          - target: Ja, die leben hier wild.
            meaning: Yes, they live wild here.
          - target: Ja, unser Klima ist mild.
            meaning: Yes, our climate is mild.
  bergbahn:
    name: Bergbahn Kornmarkt
    englishName: Heidelberg Funicular
    kind: Funicular
    scenario: boat_cable_car
    position: [49.411, 8.7118]
    matchRadiusM: 50
    note: >-
      A modern funicular runs to the castle and Molkenkur, where an old wooden car continues to Königstuhl. Say how far you are going.
    phrases:
      top:
        target: Zweimal bis zum Königstuhl und zurück.
        english: Two returns to Königstuhl.
        responses:
          - target: Der Eintritt in den Schlosshof ist dabei.
            meaning: Entry to the castle courtyard is included.
          - target: Oben ist heute Nebel.
            meaning: It’s foggy at the top today.
      wooden:
        target: Wo steigt man in die alte Holzbahn um?
        english: Where do you change to the old wooden car?
        responses:
          - target: An der Molkenkur.
            meaning: At Molkenkur.
          - target: Eine Station nach dem Schloss.
            meaning: One stop after the castle.
      break:
        target: Darf ich die Fahrt am Schloss unterbrechen?
        english: May I break the journey at the castle?
        responses:
          - target: Ja, einmal.
            meaning: Yes, once.
          - target: Ja, am besten auf dem Rückweg.
            meaning: Yes, best on the way back.
      stairs:
        target: Kann ich über die Himmelsleiter hinunterlaufen?
        english: Can I walk down the “Stairway to Heaven”?
        responses:
          - target: Ja, es sind über tausend Stufen.
            meaning: Yes, it’s over a thousand steps.
          - target: Bei Regen lieber nicht.
            meaning: Better not in the rain.
  roter-ochsen:
    name: Zum Roten Ochsen
    scenario: restaurant
    position: [49.4126, 8.7143]
    matchRadiusM: 30
    note: >-
      One family has kept this student inn since the 1830s. Book for the evening, expect to share a table, and say “Zum Wohl” with eye
      contact when glasses go up. Join in if singing starts, but leave the drinking horns and photographs on the walls.
    phrases:
      piano:
        target: Spielt heute Abend jemand Klavier?
        english: Is someone playing the piano tonight?
        responses:
          - target: Ja, ab halb acht.
            meaning: Yes, from half past seven.
          - target: Ja, und Sie dürfen mitsingen.
            meaning: Yes, and you can sing along.
      saumagen:
        target: Ist Pfälzer Saumagen wirklich Magen?
        english: Is Palatinate Saumagen really stomach?
        responses:
          - target: Nur die Hülle.
            meaning: Only the casing.
          - target: Nur außen, innen sind Fleisch und Kartoffeln.
            meaning: Only outside; it’s meat and potatoes inside.
      carved:
        isSmallTalk: true
        target: Wer hat die Namen in die Tische geritzt?
        english: Who carved the names into the tables?
        responses:
          - target: Generationen von Studenten.
            meaning: Generations of students.
          - target: Frühere Gäste, bitte nicht nachmachen.
            meaning: Former guests; please don’t copy them.
      horns:
        isSmallTalk: true
        target: Trinkt noch jemand aus den Hörnern?
        english: Does anyone still drink from the horns?
        responses:
          - target: Nur zu besonderen Festen.
            meaning: Only at special celebrations.
          - target: Nein, die bleiben an der Decke.
            meaning: No, they stay on the ceiling.
  vetter:
    name: Vetter’s Alt Heidelberger Brauhaus
    kind: Brewery
    scenario: bar
    position: [49.4127, 8.7098]
    matchRadiusM: 30
    note: >-
      Copper kettles stand in this brewpub on the lane to the Old Bridge, where strangers share the long tables. Ask for “ein Helles” if you
      are thirsty. The famous “Vetter Dreiunddreißig” is as strong as wine, so order a small one and sip.
    phrases:
      strong:
        target: Ein kleines Vetter dreiunddreißig, bitte.
        english: A small Vetter 33, please.
        responses:
          - target: Das hat über zehn Prozent.
            meaning: That’s over ten per cent.
          - target: Haben Sie schon gegessen?
            meaning: Have you eaten yet?
      sampler:
        target: Kann ich alle Hausbiere in klein probieren?
        english: Can I try all the house beers in small glasses?
        responses:
          - target: Ja, ich bringe ein Brett.
            meaning: Yes, I’ll bring a board.
          - target: Heute haben wir nur drei.
            meaning: We only have three today.
      number:
        isSmallTalk: true
        target: Wofür steht die Dreiunddreißig?
        english: What does the thirty-three stand for?
        responses:
          - target: Für die Stammwürze.
            meaning: The original gravity.
          - target: Nicht für den Alkohol, keine Angst.
            meaning: Not the alcohol, don’t worry.
      kettles:
        isSmallTalk: true
        target: Wird in den Kupferkesseln noch gebraut?
        english: Do you still brew in the copper kettles?
        responses:
          - target: Ja, mitten im Lokal.
            meaning: Yes, in the middle of the pub.
          - target: Ja, meistens am Morgen.
            meaning: Yes, usually in the morning.
  ritter:
    name: Hotel Zum Ritter St. Georg
    scenario: hotel
    position: [49.4118, 8.7093]
    matchRadiusM: 25
    note: >-
      This Renaissance house opposite the church survived the town’s destruction. It stands in the pedestrian zone, so ask about access
      before driving.
    phrases:
      car:
        target: Darf ich zum Ausladen in die Hauptstraße fahren?
        english: May I drive into Hauptstrasse to unload?
        responses:
          - target: Ja, ich erkläre Ihnen den Weg.
            meaning: Yes, I’ll explain the way in.
          - target: Parken Sie lieber am Kornmarkt.
            meaning: Better park at Kornmarkt.
      front:
        target: Liegt mein Zimmer hinter der alten Fassade?
        english: Is my room behind the old façade?
        responses:
          - target: Ja, mit Blick auf die Kirche.
            meaning: Yes, facing the church.
          - target: Nein, im ruhigen Teil hinten.
            meaning: No, in the quiet part at the back.
      bells:
        target: Hört man nachts die Glocken von gegenüber?
        english: Can you hear the bells opposite at night?
        responses:
          - target: Bei offenem Fenster schon.
            meaning: With the window open, yes.
          - target: In den hinteren Zimmern kaum.
            meaning: Hardly, in the rooms at the back.
      fire:
        isSmallTalk: true
        target: Warum ist dieses Haus nicht abgebrannt?
        english: Why didn’t this house burn down?
        responses:
          - target: Es war aus Stein gebaut.
            meaning: It was built of stone.
          - target: Dicke Mauern und viel Glück.
            meaning: Thick walls and a lot of luck.
  hauptbahnhof:
    name: Heidelberg Hauptbahnhof
    englishName: Heidelberg Central Station
    scenario: train_station
    position: [49.4036, 8.6757]
    matchRadiusM: 170
    note: >-
      The main station is a good half hour’s walk from the old town. Take a bus, or an S-Bahn on to Heidelberg-Altstadt.
    phrases:
      castle:
        target: Welcher Bus fährt zur Bergbahn am Schloss?
        english: Which bus goes to the castle funicular?
        responses:
          - target: Der Richtung Altstadt, vorne an der Haltestelle.
            meaning: The one for the old town, from the stop at the front.
          - target: Fragen Sie draußen, die Linien sind neu.
            meaning: Ask outside; the routes are new.
      altstadt:
        target: Hält diese S-Bahn in Heidelberg Altstadt?
        english: Does this S-Bahn stop at Heidelberg Altstadt?
        responses:
          - target: Ja, das ist die zweite Station.
            meaning: Yes, it’s the second stop.
          - target: Nein, die fährt nach Bruchsal.
            meaning: No, it goes to Bruchsal.
      airport:
        target: Muss ich zum Frankfurter Flughafen über Mannheim?
        english: Do I go via Mannheim for Frankfurt Airport?
        responses:
          - target: Ja, das ist am schnellsten.
            meaning: Yes, that’s quickest.
          - target: Ja, planen Sie dort Zeit zum Umsteigen ein.
            meaning: Yes, allow time to change there.
      speyer:
        target: Komme ich ohne Umsteigen nach Speyer?
        english: Can I get to Speyer without changing?
        responses:
          - target: Ja, mit der S drei.
            meaning: Yes, on the S3.
          - target: Heute nur über Ludwigshafen mit dem Bus.
            meaning: Today only by bus via Ludwigshafen.
