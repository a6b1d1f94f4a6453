name: Basel
countryCode: CH
position: [47.5581, 7.5878]
radiusKm: 10
venues:
  muenster:
    name: Basler Münster
    englishName: Basel Minster
    kind: Cathedral
    scenario: place_of_worship
    position: [47.5564, 7.5924]
    matchRadiusM: 60
    note: >-
      The red sandstone minster is a working Reformed church, so save your tour for after the service. Ask at the desk inside about the
      “Turmbesteigung”, a narrow climb. Walk quietly through the cloisters, which hold graves, to the Rhine terrace called the Pfalz.
    phrases:
      towers:
        target: Kann man auf beide Türme steigen?
        english: Can you climb both towers?
        responses:
          - target: Ja, aber nicht allein.
            meaning: Yes, but not on your own.
          - target: Heute nur auf einen.
            meaning: Only one today.
      erasmus:
        target: Wo ist das Grab von Erasmus?
        english: Where’s the tomb of Erasmus?
        responses:
          - target: Im linken Seitenschiff.
            meaning: In the left aisle.
          - target: Bei der roten Tafel am Pfeiler.
            meaning: By the red tablet on the pillar.
      terrace:
        target: Komme ich durch den Kreuzgang auf die Pfalz?
        english: Can I get to the terrace through the cloister?
        responses:
          - target: Ja, hinten hinaus.
            meaning: Yes, out at the back.
          - target: Ja, oder links um die Kirche.
            meaning: Yes, or left round the church.
      ferry:
        target: Wo geht es hinunter zur Münsterfähre?
        english: Where’s the way down to the minster ferry?
        responses:
          - target: Über die Treppe hinter dem Münster.
            meaning: By the steps behind the minster.
          - target: Von der Pfalz aus, unten läuten Sie die Glocke.
            meaning: From the terrace; ring the bell at the bottom.
  kunstmuseum:
    name: Kunstmuseum Basel
    englishName: Basel Art Museum
    scenario: museum
    position: [47.554, 7.5942]
    matchRadiusM: 90
    note: >-
      Staff call the old building the “Hauptbau” and the extension the “Neubau”; a passage links them under the street. Say whether you want
      only the “Sammlung”, the collection, or the exhibition too. Keep your ticket for the third house by the river.
    phrases:
      holbein:
        target: Wo hängt Holbeins Toter Christus?
        english: Where’s Holbein’s Dead Christ?
        responses:
          - target: Im Hauptbau, erster Stock.
            meaning: In the main building, first floor.
          - target: Bei den Alten Meistern, es ist das ganz schmale Bild.
            meaning: With the Old Masters; it’s the very narrow picture.
      island:
        target: Haben Sie eine Fassung der Toteninsel?
        english: Do you have a version of the Isle of the Dead?
        responses:
          - target: Ja, die erste.
            meaning: Yes, the first.
          - target: Ja, im Böcklin-Saal.
            meaning: Yes, in the Böcklin room.
      third:
        target: Wie weit ist es zum dritten Haus unten am Rhein?
        english: How far is it to the third building, down by the Rhine?
        responses:
          - target: Fünf Minuten bergab.
            meaning: Five minutes downhill.
          - target: Nicht weit, das Billett gilt dort auch.
            meaning: Not far; the ticket’s valid there too.
      picasso:
        isSmallTalk: true
        target: Welche Picassos wurden nach der Volksabstimmung gekauft?
        english: Which Picassos were bought after the public vote?
        responses:
          - target: Der Harlekin und die zwei Brüder.
            meaning: The Harlequin and The Two Brothers.
          - target: Diese beiden, und er hat der Stadt noch vier geschenkt.
            meaning: These two, and he gave the city four more.
  beyeler:
    name: Fondation Beyeler
    englishName: Beyeler Foundation
    scenario: museum
    position: [47.5881, 7.6511]
    matchRadiusM: 120
    note: >-
      Tram 6 brings you to this gallery in a Riehen park. Big exhibitions often displace the permanent collection, so ask about the
      “Sammlung” at the desk if you came for one picture. Lock away rucksacks, and do not touch the sculptures on the lawn.
    phrases:
      collection:
        target: Ist neben der Ausstellung auch Beyelers Sammlung zu sehen?
        english: Is Beyeler’s collection on show besides the exhibition?
        responses:
          - target: Ja, eine Auswahl.
            meaning: Yes, a selection.
          - target: Diesmal nur wenige Räume.
            meaning: Only a few rooms this time.
      monet:
        target: Hängen die Seerosen am Fenster zum Teich?
        english: Are the Water Lilies by the window on to the pond?
        responses:
          - target: Ja, ganz am Ende.
            meaning: Yes, at the very end.
          - target: Während dieser Ausstellung nicht.
            meaning: Not during this exhibition.
      vitra:
        target: Kann man von hier zu Vitra wandern?
        english: Can you walk to Vitra from here?
        responses:
          - target: Ja, auf dem Skulpturenweg.
            meaning: Yes, along the sculpture trail.
          - target: Ja, nehmen Sie den Pass mit.
            meaning: Yes; take your passport.
      park:
        target: Wo steht der Calder im Park?
        english: Where’s the Calder in the park?
        responses:
          - target: Auf der Wiese vor der Villa.
            meaning: On the lawn in front of the villa.
          - target: Schauen Sie draußen auf den Plan.
            meaning: Have a look at the map outside.
  tinguely:
    name: Museum Tinguely
    scenario: museum
    position: [47.5591, 7.6122]
    matchRadiusM: 70
    note: >-
      Start Jean Tinguely’s clattering machines by stepping on the floor buttons, never by pushing the parts. They rest between runs, so
      stamping again will not help. Ask an attendant “Wann läuft sie wieder?” and warn small children about the noise.
    phrases:
      button:
        target: Warum passiert nichts, wenn ich auf den Knopf trete?
        english: Why does nothing happen when I step on the button?
        responses:
          - target: Die Maschine macht Pause.
            meaning: The machine is resting.
          - target: Warten Sie ein paar Minuten.
            meaning: Wait a few minutes.
      climb:
        target: Darf man auf die große Maschine steigen?
        english: Can you climb on the big machine?
        responses:
          - target: Ja, über die Treppe.
            meaning: Yes, by the stairs.
          - target: Heute wird sie gewartet.
            meaning: It’s being serviced today.
      draw:
        target: Kann ich mit der Zeichenmaschine ein Bild machen?
        english: Can I make a picture with the drawing machine?
        responses:
          - target: Fragen Sie an der Kasse nach einem Jeton.
            meaning: Ask at the desk for a token.
          - target: Die läuft nur bei Führungen.
            meaning: It only runs during tours.
      swim:
        target: Steigen die Schwimmer hier in den Rhein?
        english: Is this where swimmers get into the Rhine?
        responses:
          - target: Ja, am Strand unterhalb.
            meaning: Yes, at the beach below.
          - target: Ja, aber nur geübte.
            meaning: Yes, but only experienced ones.
  papiermuehle:
    name: Basler Papiermühle
    englishName: Basel Paper Mill
    scenario: museum
    position: [47.5547, 7.6031]
    matchRadiusM: 40
    note: >-
      A waterwheel still drives this medieval mill, where visitors make paper, write and print. Ask the person at the vat “Darf ich auch
      mal?” and roll up your sleeves. Wait to be shown before handling a press or the type.
    phrases:
      paper:
        target: Darf ich selbst ein Blatt schöpfen?
        english: May I make a sheet of paper myself?
        responses:
          - target: Ja, Ärmel hoch!
            meaning: Yes, sleeves up!
          - target: Ja, Sie können es mitnehmen.
            meaning: Yes, you can take it with you.
      quill:
        target: Wo kann man mit der Feder schreiben?
        english: Where can you write with a quill?
        responses:
          - target: Im ersten Stock, da gibt es auch Siegellack.
            meaning: On the first floor; there’s sealing wax too.
          - target: Oben, Vorsicht mit der Tinte.
            meaning: Upstairs; careful with the ink.
      type:
        target: Werden heute Bleilettern gegossen?
        english: Is lead type being cast today?
        responses:
          - target: Ja, schauen Sie zu.
            meaning: Yes, come and watch.
          - target: Der Kollege ist erst nachmittags da.
            meaning: My colleague’s only in this afternoon.
      rags:
        isSmallTalk: true
        target: Wird das Papier aus Lumpen gemacht?
        english: Is the paper made from rags?
        responses:
          - target: Früher ja, in diesem Keller.
            meaning: It used to be, in this cellar.
          - target: Heute meistens aus Baumwolle.
            meaning: Mostly cotton nowadays.
  rathaus:
    name: Rathaus Basel
    englishName: Basel Town Hall
    kind: Town Hall
    scenario: outdoor_sight
    position: [47.5583, 7.5884]
    matchRadiusM: 30
    note: >-
      The bright red town hall is still the seat of government, so leave its doorways clear. You can usually step into the painted courtyard
      without asking. For the chambers, ask Basel Tourism about a “Rathausführung”.
    phrases:
      courtyard:
        target: Darf ich in den bemalten Hof?
        english: May I go into the painted courtyard?
        responses:
          - target: Ja, bis zur Treppe.
            meaning: Yes, as far as the stairs.
          - target: Heute tagt der Rat, bitte leise.
            meaning: The council’s sitting today; quietly, please.
      chamber:
        target: Wann kann man den Grossratssaal besichtigen?
        english: When can you visit the council chamber?
        responses:
          - target: Meistens am Samstag.
            meaning: Usually on Saturdays.
          - target: Das bucht man beim Tourismusbüro.
            meaning: You book that at the tourist office.
      roman:
        isSmallTalk: true
        target: Wer ist der Römer an der Treppe?
        english: Who’s the Roman by the stairs?
        responses:
          - target: Der Gründer der Römerstadt bei Basel.
            meaning: The founder of the Roman town near Basel.
          - target: Einer von Cäsars Feldherren.
            meaning: One of Caesar’s generals.
      crest:
        isSmallTalk: true
        target: Was ist das schwarze Zeichen im Wappen?
        english: What’s the black symbol on the coat of arms?
        responses:
          - target: Ein Bischofsstab.
            meaning: A bishop’s crozier.
          - target: Der Baselstab, den sehen Sie überall.
            meaning: The Basel staff; you’ll see it everywhere.
  zoo:
    name: Zoo Basel
    englishName: Basel Zoo
    kind: Zoo
    scenario: attraction
    position: [47.5475, 7.5788]
    matchRadiusM: 330
    note: >-
      Call it the “Zolli”, as everyone in Basel does. Ask at the gate about the day’s “Fütterungen”, the feeds, and leave all feeding to the
      keepers. In wet weather head for the aquarium, signed “Vivarium”.
    phrases:
      penguins:
        target: Gehen die Pinguine heute spazieren?
        english: Are the penguins going for their walk today?
        responses:
          - target: Ja, um elf.
            meaning: Yes, at eleven.
          - target: Nur wenn es kalt genug ist.
            meaning: Only when it’s cold enough.
      rhinos:
        target: Wo sind im Zolli die Panzernashörner?
        english: Where in the zoo are the Indian rhinos?
        responses:
          - target: Weiter hinten, dem Bach nach.
            meaning: Further back, along the stream.
          - target: Bei der Kälte sind sie drinnen.
            meaning: They’re indoors in this cold.
      children:
        target: Dürfen Kinder bei den Ponys mithelfen?
        english: Can children help with the ponies?
        responses:
          - target: Ja, ab acht Jahren.
            meaning: Yes, from age eight.
          - target: Fragen Sie im Kinderzoo.
            meaning: Ask at the children’s zoo.
      storks:
        isSmallTalk: true
        target: Gehören die Störche auf den Bäumen zum Zoo?
        english: Do the storks in the trees belong to the zoo?
        responses:
          - target: Nein, die sind wild.
            meaning: No, they’re wild.
          - target: Sie kommen freiwillig.
            meaning: They come of their own accord.
  markthalle:
    name: Markthalle Basel
    englishName: Basel Market Hall
    scenario: market
    position: [47.5496, 7.5873]
    matchRadiusM: 60
    note: >-
      Food stalls from many countries ring the shared tables under a huge concrete dome. Order and pay at each stall separately, and ask
      “Isch do no frei?” before taking a seat. Clear your own tray afterwards.
    phrases:
      twint:
        target: Geht am Stand auch Karte oder nur Twint?
        english: Does the stall take cards or only the Twint app?
        responses:
          - target: Karte geht ebenfalls.
            meaning: Cards are fine too.
          - target: Nur Twint oder bar.
            meaning: Only Twint or cash.
      tables:
        target: Sind die Tische unter der Kuppel für alle Stände?
        english: Are the tables under the dome for all the stalls?
        responses:
          - target: Ja, setzen Sie sich irgendwo.
            meaning: Yes, sit anywhere.
          - target: Ja, außer den reservierten.
            meaning: Yes, except the reserved ones.
      drinks:
        target: Bekomme ich an der Hausbar Basler Bier?
        english: Can I get Basel beer at the house bar?
        responses:
          - target: Ja, hier am Stand gibt es nur Essen.
            meaning: Yes; this stall only sells food.
          - target: Ja, dort drüben am Rand.
            meaning: Yes, over there at the side.
      flea:
        target: Wann ist wieder Flohmarkt in der Halle?
        english: When’s the next flea market in the hall?
        responses:
          - target: An einem der nächsten Sonntage.
            meaning: One of the coming Sundays.
          - target: Das steht beim Eingang.
            meaning: It’s posted by the entrance.
  laeckerli-huus:
    name: Läckerli Huus
    kind: Confectioner
    scenario: bakery
    position: [47.5563, 7.5881]
    matchRadiusM: 35
    note: >-
      This Gerbergasse shop sells Basel’s honey-and-spice biscuits, which are meant to be firm. Ask for “Läckerli”, said LECK-er-lee, in a
      bag for yourself or a “Dose”, a decorated tin, as a gift. The classic recipe contains kirsch.
    phrases:
      original:
        target: Einen Beutel Basler Läckerli, bitte.
        english: A bag of Basel honey biscuits, please.
        responses:
          - target: Original oder mit Schokolade?
            meaning: Original or with chocolate?
          - target: Möchten Sie eins versuchen?
            meaning: Would you like to try one?
      hard:
        target: Müssen die Läckerli so hart sein?
        english: Are the biscuits meant to be this hard?
        responses:
          - target: Ja, im Mund werden sie weich.
            meaning: Yes, they soften in the mouth.
          - target: Legen Sie einen Apfelschnitz dazu.
            meaning: Put a slice of apple in with them.
      drum:
        target: Gibt es die Dose in Form einer Trommel?
        english: Do you have the drum-shaped tin?
        responses:
          - target: Ja, wie an der Fasnacht.
            meaning: Yes, like the Carnival ones.
          - target: Ja, in zwei Größen.
            meaning: Yes, in two sizes.
      toffee:
        target: Was sind Rahmtäfeli?
        english: What are Rahmtäfeli?
        responses:
          - target: Kleine Bonbons aus Rahm.
            meaning: Little cream fudge sweets.
          - target: Karamell, das auf der Zunge zergeht.
            meaning: Caramel that melts on the tongue.
  trois-rois:
    name: Les Trois Rois
    scenario: hotel
    position: [47.5604, 7.5876]
    matchRadiusM: 45
    note: >-
      Three carved kings watch over this grand hotel, which locals also call the “Drei Könige”. Visitors are welcome at the bar: dress
      smartly, tell the doorman you have come for a drink and wait to be seated. Ask for a table “mit Rheinblick” to see the river.
    phrases:
      balcony:
        target: Haben Sie ein Zimmer mit Balkon zum Rhein?
        english: Do you have a room with a balcony on the Rhine?
        responses:
          - target: Ja, eins ist noch frei.
            meaning: Yes, there’s one left.
          - target: Nur noch zur Stadt hin.
            meaning: Only facing the town now.
      carnival:
        target: Wecken Sie uns für den Morgestraich?
        english: Will you wake us for the start of Carnival?
        responses:
          - target: Gern, um drei Uhr.
            meaning: Certainly, at three.
          - target: Ja, um vier gehen alle Lichter aus.
            meaning: Yes; all the lights go out at four.
      card:
        target: Gilt die Basler Gästekarte auch im Tram nach Deutschland?
        english: Is the Basel guest card valid on the tram to Germany?
        responses:
          - target: Ich prüfe das kurz für Sie.
            meaning: I’ll just check that for you.
          - target: In der Stadt auf jeden Fall.
            meaning: Within the city, definitely.
      herzl:
        isSmallTalk: true
        target: Auf welchem Balkon wurde Herzl fotografiert?
        english: On which balcony was Herzl photographed?
        responses:
          - target: Vor einem Zimmer im ersten Stock.
            meaning: Outside a first-floor room.
          - target: Ich zeige ihn Ihnen von der Terrasse aus.
            meaning: I’ll show you from the terrace.
  bahnhof-sbb:
    name: Basel SBB
    englishName: Basel SBB Station
    scenario: train_station
    position: [47.5474, 7.5896]
    matchRadiusM: 220
    note: >-
      Basel has Swiss, French and German stations, so say “Bahnhof SBB” when you mean this one. Follow the signs for France to the adjoining
      platforms, and keep your passport handy. If your ticket says “Basel Bad Bf”, you need the station across the river.
    phrases:
      airport:
        target: Wo fährt die Linie fünfzig zum Flughafen ab?
        english: Where does bus fifty to the airport leave from?
        responses:
          - target: Vor dem Haupteingang links.
            meaning: Left outside the main entrance.
          - target: Draußen, alle paar Minuten.
            meaning: Outside, every few minutes.
      france:
        target: Wo sind die Gleise für die Züge ins Elsass?
        english: Where are the platforms for trains to Alsace?
        responses:
          - target: Im französischen Teil, ganz am Ende.
            meaning: In the French section, at the far end.
          - target: Ab Gleis dreißig, durch die Halle.
            meaning: From platform thirty, through the hall.
      german:
        target: Hält der Zug auch am Badischen Bahnhof?
        english: Does the train call at the Badischer Bahnhof too?
        responses:
          - target: Ja, in fünf Minuten.
            meaning: Yes, in five minutes.
          - target: Er fährt heute erst dort los.
            meaning: It only starts from there today.
      customs:
        target: Muss ich hier durch den Zoll?
        english: Do I have to go through customs here?
        responses:
          - target: Nur wenn Sie etwas zu verzollen haben.
            meaning: Only if you have something to declare.
          - target: Kontrolliert wird im Zug.
            meaning: Checks are made on the train.
  euroairport:
    name: EuroAirport Basel-Mulhouse-Freiburg
    englishName: Basel Airport
    scenario: airport
    position: [47.5997, 7.532]
    matchRadiusM: 1200
    note: >-
      The airport is on French soil, with separate Swiss and French exits. Choose the Swiss side for Basel and the French side for buses to
      Germany.
    phrases:
      exit:
        target: Welcher Ausgang führt in die Schweiz?
        english: Which exit leads to Switzerland?
        responses:
          - target: Folgen Sie nach der Gepäckausgabe den Schildern Richtung Basel.
            meaning: After baggage reclaim, follow the signs for Basel.
          - target: Der andere, hier ist Frankreich.
            meaning: The other one; this is France.
      freiburg:
        target: Fährt der Bus nach Freiburg auf der französischen Seite ab?
        english: Does the Freiburg bus leave from the French side?
        responses:
          - target: Ja, dort vor der Ankunftshalle.
            meaning: Yes, outside arrivals there.
          - target: Ja, Karten gibt es auch online.
            meaning: Yes; tickets are online too.
      cross:
        target: Kann ich im Terminal die Seite wechseln?
        english: Can I cross to the other side in the terminal?
        responses:
          - target: Ja, oben beim Abflug.
            meaning: Yes, upstairs in departures.
          - target: Ja, halten Sie den Pass bereit.
            meaning: Yes, have your passport ready.
      hotel:
        target: Reicht meine Hotelbuchung als Billett nach Basel?
        english: Does my hotel booking count as a ticket into Basel?
        responses:
          - target: Ja, am Tag der Anreise.
            meaning: Yes, on the day you arrive.
          - target: Nur für Hotels in der Stadt.
            meaning: Only for hotels in the city.
