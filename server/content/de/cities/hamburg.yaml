name: Hamburg
countryCode: DE
position: [53.5503, 9.992]
radiusKm: 16
venues:
  elbphilharmonie:
    name: Elbphilharmonie
    englishName: Elbe Philharmonic Hall
    kind: Concert Hall
    scenario: attraction
    position: [53.5413, 9.9841]
    matchRadiusM: 90
    note: >-
      Say “Moin” at any hour in Hamburg. The viewing Plaza needs its own ticket unless you are attending a concert, and it does not give
      access to the halls.
    phrases:
      plaza:
        target: Kommen wir jetzt gleich auf die Plaza?
        english: Can we go up to the Plaza right now?
        responses:
          - target: Ja, hier sind Ihre Tickets.
            meaning: Yes, here are your tickets.
          - target: Erst im nächsten Zeitfenster.
            meaning: Not until the next slot.
      hall:
        target: Kann man den Großen Saal ohne Konzert sehen?
        english: Can you see the Grand Hall without a concert?
        responses:
          - target: Nur mit einer Führung.
            meaning: Only on a tour.
          - target: Heute nicht, das Orchester probt.
            meaning: Not today; the orchestra’s rehearsing.
      returns:
        target: Gibt es Restkarten an der Abendkasse?
        english: Are there returns at the evening box office?
        responses:
          - target: Mit etwas Glück, kommen Sie früh.
            meaning: With a bit of luck; come early.
          - target: Nur hinter dem Orchester.
            meaning: Only behind the orchestra.
      escalator:
        target: Gibt es einen Aufzug statt der gebogenen Rolltreppe?
        english: Is there a lift instead of the curved escalator?
        responses:
          - target: Ja, gleich daneben.
            meaning: Yes, right beside it.
          - target: Ja, ich öffne Ihnen die Sperre.
            meaning: Yes, I’ll open the gate for you.
  miniatur-wunderland:
    name: Miniatur Wunderland
    scenario: attraction
    position: [53.5437, 9.9885]
    matchRadiusM: 60
    note: >-
      The huge model railway fills a warehouse in the Speicherstadt. Book a slot and allow half a day. Night falls over the layouts at
      regular intervals.
    phrases:
      airport:
        target: Wo starten die kleinen Flugzeuge?
        english: Where do the little planes take off?
        responses:
          - target: Am Flughafen Knuffingen.
            meaning: At Knuffingen Airport.
          - target: Hinter Bayern, da ist es immer voll.
            meaning: Beyond Bavaria; it’s always packed there.
      night:
        target: Wann wird es in der Anlage wieder Nacht?
        english: When does night fall on the layout again?
        responses:
          - target: Jede Viertelstunde.
            meaning: Every quarter of an hour.
          - target: Gleich, es dämmert schon.
            meaning: Any moment; it’s already dusk.
      bridge:
        target: Geht es über die Brücke nach Südamerika?
        english: Is South America over the bridge?
        responses:
          - target: Ja, im anderen Speicher.
            meaning: Yes, in the other warehouse.
          - target: Ja, Rio kommt zuerst.
            meaning: Yes, Rio comes first.
      chocolate:
        target: Wo ist der Knopf, bei dem Schokolade herauskommt?
        english: Where’s the button that makes chocolate come out?
        responses:
          - target: An der Fabrik in der Schweiz.
            meaning: At the factory in Switzerland.
          - target: Dort, wo die Kinder anstehen.
            meaning: Where the children are queuing.
      backstage:
        target: Kann man hinter die Anlage schauen?
        english: Can you look behind the layout?
        responses:
          - target: Ja, bei einer Führung.
            meaning: Yes, on a tour.
          - target: Heute sind alle Plätze vergeben.
            meaning: All today’s places are taken.
  michel:
    name: Hauptkirche St. Michaelis
    englishName: St Michael’s Church
    kind: Church
    scenario: place_of_worship
    position: [53.5484, 9.9789]
    note: >-
      Ask for “der Michel”, as nobody uses this Baroque church’s full name. The tower and crypt need tickets, so say “Turm”, “Krypta” or
      both at the desk. Sightseeing pauses for midday prayers, when you are welcome to sit and hear the organs.
    phrases:
      tower:
        target: Fährt der Fahrstuhl bis ganz oben auf den Michel?
        english: Does the lift go right to the top of the Michel?
        responses:
          - target: Ja, ab dem ersten Stock.
            meaning: Yes, from the first floor.
          - target: Ja, davor sind aber Stufen.
            meaning: Yes, but there are steps before it.
      trumpeter:
        target: Wann bläst der Türmer seinen Choral?
        english: When does the tower trumpeter play his hymn?
        responses:
          - target: Morgens und abends.
            meaning: Morning and evening.
          - target: Sonntags nur um zwölf.
            meaning: Only at twelve on Sundays.
      almshouses:
        target: Wo sind die Krameramtsstuben?
        english: Where are the old shopkeepers’ almshouses?
        responses:
          - target: Hinter der Kirche, durch einen Torweg.
            meaning: Behind the church, through an archway.
          - target: Keine zwei Minuten von hier.
            meaning: Under two minutes from here.
      bach:
        isSmallTalk: true
        target: Liegt Bachs Sohn in der Krypta?
        english: Is Bach’s son buried in the crypt?
        responses:
          - target: Ja, der Hamburger Bach.
            meaning: Yes, the Hamburg Bach.
          - target: Ja, das Grab ist markiert.
            meaning: Yes, the grave is marked.
  kunsthalle:
    name: Hamburger Kunsthalle
    scenario: museum
    position: [53.5551, 10.0029]
    matchRadiusM: 110
    note: >-
      One ticket normally covers three linked buildings, from medieval altars to contemporary art, so keep it handy and take a plan. Ask for
      “der Wanderer” and any guard will know you mean Friedrich’s. Check at the desk first, as he sometimes travels.
    phrases:
      wanderer:
        target: Ist der Wanderer über dem Nebelmeer gerade ausgestellt?
        english: Is the Wanderer above the Sea of Fog on show at the moment?
        responses:
          - target: Ja, oben im Altbau.
            meaning: Yes, upstairs in the old building.
          - target: Nein, er ist gerade verliehen.
            meaning: No, it’s out on loan.
      ice:
        target: Hängt das Eismeer im selben Saal?
        english: Is The Sea of Ice in the same room?
        responses:
          - target: Ja, drehen Sie sich mal um.
            meaning: Yes, just turn round.
          - target: Einen Raum weiter.
            meaning: One room further on.
      cube:
        target: Wie komme ich in die Galerie der Gegenwart?
        english: How do I reach the contemporary gallery?
        responses:
          - target: Durch den Gang im Keller.
            meaning: Through the basement passage.
          - target: Das ist der helle Würfel nebenan.
            meaning: That’s the pale cube next door.
      altar:
        target: Wo steht Meister Bertrams Altar?
        english: Where’s Master Bertram’s altarpiece?
        responses:
          - target: Gleich vorne bei den Alten Meistern.
            meaning: At the start of the Old Masters.
          - target: Treppe hoch und dann links halten.
            meaning: Up the stairs, then keep left.
  rathaus:
    name: Hamburger Rathaus
    englishName: Hamburg City Hall
    kind: Town Hall
    scenario: museum
    position: [53.5504, 9.9924]
    matchRadiusM: 80
    note: >-
      Walk into the entrance hall and courtyard freely, but the state rooms are seen only on a tour. Official business often changes the
      timetable, so ask at the desk in the hall for the next “Führung auf Englisch”. Stay with your guide, as parliament works here.
    phrases:
      senate:
        target: Sieht man bei der Führung die Ratsstube des Senats?
        english: Do you see the Senate chamber on the tour?
        responses:
          - target: Ja, wenn keine Sitzung ist.
            meaning: Yes, if it isn’t in session.
          - target: Heute nur den Festsaal.
            meaning: Only the banqueting hall today.
      debate:
        target: Darf man bei der Bürgerschaft zuhören?
        english: Can you listen to the city parliament?
        responses:
          - target: Ja, nach Anmeldung.
            meaning: Yes, if you register.
          - target: Sie tagt erst nächsten Mittwoch.
            meaning: It doesn’t sit until next Wednesday.
      fountain:
        isSmallTalk: true
        target: Woran erinnert der Brunnen im Innenhof?
        english: What does the courtyard fountain commemorate?
        responses:
          - target: An die Cholera.
            meaning: The cholera epidemic.
          - target: An eine Seuche, darum steht oben die Göttin der Gesundheit.
            meaning: An epidemic; that’s why the goddess of health stands on top.
      rooms:
        isSmallTalk: true
        target: Hat das Haus wirklich mehr als sechshundert Räume?
        english: Does the building really have over six hundred rooms?
        responses:
          - target: Ja, wir zeigen nur die schönsten.
            meaning: Yes, we only show the finest.
          - target: Ja, einen fand man erst viel später.
            meaning: Yes, one was only discovered much later.
  fischmarkt:
    name: Fischmarkt
    englishName: Hamburg Fish Market
    scenario: market
    position: [53.545, 9.9515]
    matchRadiusM: 220
    note: >-
      Come early on Sunday, as everything packs up by mid-morning. The criers’ insults are part of the show; raise a hand only if you mean
      to buy the whole bag, and have cash ready. For breakfast, ask for a “Fischbrötchen” and follow the music to the auction hall.
    phrases:
      end:
        target: Wann ist hier heute früh Schluss?
        english: When does it finish this morning?
        responses:
          - target: Um halb zehn.
            meaning: At half past nine.
          - target: Gleich, jetzt wird alles billiger.
            meaning: Soon; everything’s getting cheaper now.
      eel:
        target: Was ist alles im Aalpaket?
        english: What’s in the eel bundle?
        responses:
          - target: Aal, Lachs und eine Makrele obendrauf!
            meaning: Eel, salmon, and a mackerel on top!
          - target: Mehr, als du tragen kannst!
            meaning: More than you can carry!
      basket:
        target: Darf ich den Obstkorb behalten?
        english: Do I get to keep the fruit basket?
        responses:
          - target: Klar, der gehört dazu.
            meaning: Sure, it’s part of the deal.
          - target: Ja, und eine Ananas gibt es extra.
            meaning: Yes, and you get a pineapple too.
      band:
        target: Spielt in der Fischauktionshalle schon die Band?
        english: Is the band playing in the auction hall yet?
        responses:
          - target: Schon seit sechs.
            meaning: It has been since six.
          - target: Ja, immer dem Lärm nach.
            meaning: Yes, just follow the noise.
  landungsbruecken:
    name: St. Pauli-Landungsbrücken
    englishName: St Pauli Piers
    kind: Ferry Pier
    scenario: boat_cable_car
    position: [53.5456, 9.9681]
    matchRadiusM: 220
    note: >-
      Public ferries and private harbour cruises leave from the same floating piers. The numbered ferries take ordinary transport tickets;
      men in captains’ caps are selling the cruises.
    phrases:
      ferry:
        target: An welcher Brücke legt die Fähre nach Finkenwerder ab?
        english: Which pier does the Finkenwerder ferry leave from?
        responses:
          - target: An Brücke drei.
            meaning: Pier three.
          - target: Da vorne, Linie zweiundsechzig.
            meaning: Up ahead, route sixty-two.
      beach:
        target: Wo steige ich für den Elbstrand aus?
        english: Where do I get off for the Elbe beach?
        responses:
          - target: In Neumühlen.
            meaning: At Neumühlen.
          - target: Am Museumshafen, dann links.
            meaning: At the museum harbour, then left.
      launch:
        target: Fährt die Barkasse durch die Speicherstadt?
        english: Does the launch go through the warehouse district?
        responses:
          - target: Ja, der Wasserstand passt.
            meaning: Yes, the water level’s right.
          - target: Heute nicht, wegen der Tide.
            meaning: Not today, because of the tide.
      musical:
        target: Ist das die Fähre zum König der Löwen?
        english: Is this the ferry to The Lion King?
        responses:
          - target: Ja, die Eintrittskarte reicht.
            meaning: Yes, your show ticket is enough.
          - target: Nein, die gelbe an Brücke eins.
            meaning: No, the yellow one at pier one.
  bruecke-10:
    name: Brücke 10
    kind: Snack Bar
    scenario: restaurant
    position: [53.5456, 9.9648]
    matchRadiusM: 50
    note: >-
      This hut at the western end of the piers sells fish rolls. Order at the counter, and guard your lunch from the gulls.
    phrases:
      shrimp:
        target: Moin, ein Krabbenbrötchen, bitte.
        english: Hello, a brown shrimp roll, please.
        responses:
          - target: Mit Soße oder ohne?
            meaning: With sauce or without?
          - target: Krabben sind heute knapp.
            meaning: Shrimps are scarce today.
      herring:
        target: Was ist milder, Matjes oder Bismarck?
        english: Which is milder, matjes or Bismarck herring?
        responses:
          - target: Matjes, der ist ganz zart.
            meaning: Matjes; it’s very tender.
          - target: Matjes, der Bismarck ist sauer eingelegt.
            meaning: Matjes; Bismarck is pickled in vinegar.
      fried:
        target: Ist der Brathering warm?
        english: Is the fried herring hot?
        responses:
          - target: Nein, der ist kalt und sauer eingelegt.
            meaning: No, it’s cold and pickled.
          - target: Nein, den isst man kalt.
            meaning: No, it’s eaten cold.
      shandy:
        target: Ein Alsterwasser zum Fischbrötchen, bitte.
        english: A shandy with the fish roll, please.
        responses:
          - target: Soll ich die Flasche aufmachen?
            meaning: Shall I open the bottle?
          - target: Bitte, und Vorsicht vor den Möwen.
            meaning: There you go, and mind the gulls.
  alter-elbtunnel:
    name: Alter Elbtunnel
    englishName: Old Elbe Tunnel
    kind: Tunnel
    scenario: outdoor_sight
    position: [53.5459, 9.9666]
    matchRadiusM: 45
    note: >-
      Lifts in the domed building take walkers and cyclists down to a tiled tunnel under the Elbe. Commuters use it, so keep to the pavement.
    phrases:
      lift:
        target: Dürfen Fußgänger in die großen Aufzüge?
        english: Can pedestrians use the big lifts?
        responses:
          - target: Ja, zusammen mit den Rädern.
            meaning: Yes, along with the bikes.
          - target: Heute nur in die kleinen.
            meaning: Only the small ones today.
      length:
        target: Wie lange braucht man zu Fuß durch den Elbtunnel?
        english: How long does it take to walk through the Elbe tunnel?
        responses:
          - target: Keine zehn Minuten.
            meaning: Under ten minutes.
          - target: Es sind gut vierhundert Meter.
            meaning: It’s a good four hundred metres.
      view:
        target: Wo ist drüben in Steinwerder der Aussichtspunkt?
        english: Where’s the viewpoint over in Steinwerder?
        responses:
          - target: Hinter dem Gebäude am Wasser.
            meaning: Behind the building, by the water.
          - target: Oben raus und einmal ums Gebäude herum.
            meaning: Out at the top and round the building.
      tiles:
        isSmallTalk: true
        target: Was sind das für Tiere auf den Kacheln?
        english: What are those creatures on the tiles?
        responses:
          - target: Alles, was in der Elbe lebte.
            meaning: Everything that lived in the Elbe.
          - target: Fische, Krebse und sogar Ratten.
            meaning: Fish, crabs and even rats.
  maritimes-museum:
    name: Internationales Maritimes Museum
    englishName: International Maritime Museum
    scenario: museum
    position: [53.5434, 10]
    matchRadiusM: 60
    note: >-
      The floors of this old warehouse are called decks. Take the lift to the top and work your way down through the ship models.
    phrases:
      simulator:
        target: Kann man heute den Schiffssimulator ausprobieren?
        english: Can you try the ship simulator today?
        responses:
          - target: Ja, ein Kapitän hilft Ihnen.
            meaning: Yes, a captain will help you.
          - target: Nur an bestimmten Tagen.
            meaning: Only on certain days.
      lego:
        target: Auf welchem Deck steht das Lego-Schiff?
        english: Which deck is the Lego ship on?
        responses:
          - target: Gleich auf Deck eins.
            meaning: Right on deck one.
          - target: Unten, bei den Entdeckern.
            meaning: Down with the explorers.
      bones:
        target: Wo sind die Modelle aus Knochen?
        english: Where are the models made of bone?
        responses:
          - target: In der Schatzkammer auf Deck acht.
            meaning: In the treasury on deck eight.
          - target: Oben, neben dem Schiff aus Gold.
            meaning: Upstairs, beside the gold ship.
      warehouse:
        isSmallTalk: true
        target: Was wurde früher in diesem Speicher gelagert?
        english: What used to be stored in this warehouse?
        responses:
          - target: Erst Getreide, später Tee und Tabak.
            meaning: First grain, later tea and tobacco.
          - target: Waren aus aller Welt.
            meaning: Goods from all over the world.
  rickmer-rickmers:
    name: Rickmer Rickmers
    kind: Museum Ship
    scenario: museum
    position: [53.5446, 9.9728]
    matchRadiusM: 60
    note: >-
      Pay as you board this green three-master, or say “Nur zum Restaurant” if you have come to eat below deck. Stairs are steep and
      doorways low, so go down backwards and mind your head. Stay out of the rigging unless you have booked a supervised climb.
    phrases:
      rigging:
        target: Darf man in die Masten klettern?
        english: Can you climb the masts?
        responses:
          - target: Nur an Klettertagen, mit Gurt.
            meaning: Only on climbing days, in a harness.
          - target: Bei dem Wind nicht.
            meaning: Not in this wind.
      engine:
        target: Führt diese Leiter zum Maschinenraum?
        english: Does this ladder go to the engine room?
        responses:
          - target: Ja, rückwärts runtergehen.
            meaning: Yes, go down backwards.
          - target: Nein, zu den Kojen.
            meaning: No, to the bunks.
      sail:
        isSmallTalk: true
        target: Geht der Dreimaster noch auf Fahrt?
        english: Does the three-master still sail?
        responses:
          - target: Nein, er liegt dauerhaft hier im Hafen.
            meaning: No, she’s permanently moored here.
          - target: Nein, aber der Frachter nebenan.
            meaning: No, but the freighter next door does.
      figurehead:
        isSmallTalk: true
        target: Wen zeigt die Galionsfigur?
        english: Who is the figurehead?
        responses:
          - target: Den Enkel des Reeders.
            meaning: The shipowner’s grandson.
          - target: Den Jungen, nach dem das Schiff benannt ist.
            meaning: The boy the ship is named after.
  old-commercial-room:
    name: Old Commercial Room
    scenario: restaurant
    position: [53.5483, 9.9779]
    matchRadiusM: 40
    note: >-
      This panelled dining room opposite the Michel is known for “Labskaus”, a pink sailors’ hash topped with a fried egg. If you are
      unsure, ask “Gibt es eine kleine Portion?” before committing. Book for the evening and wait to be shown to your table.
    phrases:
      labskaus:
        target: Woraus wird Labskaus gemacht?
        english: What is Labskaus made of?
        responses:
          - target: Aus Pökelfleisch und Kartoffeln, mit Roter Bete.
            meaning: Salt beef and potatoes, with beetroot.
          - target: Aus Fleisch und Kartoffeln. Es schmeckt besser, als es aussieht.
            meaning: Meat and potatoes. It tastes better than it looks.
      taster:
        target: Gibt es Labskaus als Probierportion?
        english: Is there a tasting portion of Labskaus?
        responses:
          - target: Ja, mit einem Spiegelei.
            meaning: Yes, with a fried egg.
          - target: Ja, als Vorspeise.
            meaning: Yes, as a starter.
      plaice:
        target: Die Scholle Finkenwerder Art, bitte.
        english: The plaice with bacon, Finkenwerder style, please.
        responses:
          - target: Die wird mit Gräten serviert, in Ordnung?
            meaning: It comes on the bone; all right?
          - target: Mit Bratkartoffeln dazu?
            meaning: With fried potatoes?
      pudding:
        target: Zum Schluss eine Rote Grütze.
        english: Red berry compote to finish.
        responses:
          - target: Mit Sahne oder Vanillesoße?
            meaning: With cream or custard?
          - target: Ein Kümmel hinterher?
            meaning: A caraway schnapps afterwards?
  zur-ritze:
    name: Zur Ritze
    scenario: bar
    position: [53.5497, 9.9583]
    matchRadiusM: 40
    note: >-
      This adults-only Reeperbahn pub lies down an alley, behind a door painted with a pair of legs. Order a beer first, then ask at the bar
      about the “Boxkeller”, the working gym downstairs. Do not wander down alone or photograph the regulars.
    phrases:
      astra:
        target: Zwei Astra und zwei Mexikaner, bitte.
        english: Two Astra beers and two spicy tomato shots, please.
        responses:
          - target: Die Kurzen sind scharf.
            meaning: The shots are hot.
          - target: Gleich zahlen, bitte.
            meaning: Pay now, please.
      ring:
        target: Dürfen wir den Boxkeller sehen?
        english: May we see the boxing cellar?
        responses:
          - target: Gegen ein paar Euro, ja.
            meaning: For a few euros, yes.
          - target: Nicht, solange trainiert wird.
            meaning: Not while people are training.
      boxers:
        isSmallTalk: true
        target: Wer hat hier unten schon trainiert?
        english: Who has trained down here?
        responses:
          - target: Die Klitschkos zum Beispiel.
            meaning: The Klitschkos, for example.
          - target: Guck dir die Plakate an.
            meaning: Have a look at the posters.
      beatles:
        isSmallTalk: true
        target: Wo haben die Beatles auf dem Kiez gespielt?
        english: Where did the Beatles play around here?
        responses:
          - target: In der Großen Freiheit.
            meaning: In Grosse Freiheit.
          - target: Zuerst im Indra, um die Ecke.
            meaning: First at the Indra, round the corner.
  hauptbahnhof:
    name: Hamburg Hauptbahnhof
    englishName: Hamburg Central Station
    scenario: train_station
    position: [53.5529, 10.0066]
    matchRadiusM: 220
    note: >-
      Two bridges cross above the crowded platforms, with shops in the northern Wandelhalle. Two trains often share one platform, so check
      the section letters.
    phrases:
      harbour:
        target: Bringt mich die U drei an den Hafen?
        english: Will the U3 take me to the harbour?
        responses:
          - target: Ja, ab Hauptbahnhof Süd.
            meaning: Yes, from Hauptbahnhof Süd.
          - target: Ja, und links haben Sie die beste Aussicht.
            meaning: Yes, and the best view is on the left.
      luebeck:
        target: In welchem Abschnitt hält der Zug nach Lübeck?
        english: Which section does the Lübeck train stop in?
        responses:
          - target: Vorne, hinten steht ein anderer.
            meaning: At the front; there’s another at the back.
          - target: Beim Südsteg.
            meaning: By the south bridge.
      sylt:
        target: Ich möchte nach Sylt. Muss ich in Altona umsteigen?
        english: I’m going to Sylt. Do I have to change at Altona?
        responses:
          - target: Mit dem Regionalzug meistens ja.
            meaning: By regional train, usually yes.
          - target: Der Intercity fährt durch.
            meaning: The intercity goes straight through.
      franzbroetchen:
        target: Wo kriege ich hier ein Franzbrötchen?
        english: Where can I get a Hamburg cinnamon pastry here?
        responses:
          - target: Bei jedem Bäcker in der Wandelhalle.
            meaning: At any baker’s in the Wandelhalle.
          - target: Gleich oben an der Treppe.
            meaning: Just at the top of the stairs.
  airport:
    name: Hamburg Airport
    scenario: airport
    position: [53.632, 10.006]
    matchRadiusM: 1000
    note: >-
      Both terminals share a central security area in the Airport Plaza. The S1 runs to the main station; on the way out, check whether your
      train divides at Ohlsdorf.
    phrases:
      s-bahn:
        target: Fährt die S eins ohne Umsteigen zum Jungfernstieg?
        english: Does the S1 go to Jungfernstieg without a change?
        responses:
          - target: Ja, in einer halben Stunde sind Sie da.
            meaning: Yes, you’ll be there in half an hour.
          - target: Heute ab Ohlsdorf mit dem Bus.
            meaning: Today it’s a bus from Ohlsdorf.
      plaza:
        target: Ist die Kontrolle für beide Terminals in der Plaza?
        english: Is security for both terminals in the Plaza?
        responses:
          - target: Ja, genau in der Mitte.
            meaning: Yes, right in the middle.
          - target: Ja, erst den Koffer abgeben.
            meaning: Yes; drop your case first.
      cruise:
        target: Wo wartet der Transfer zum Kreuzfahrtschiff?
        english: Where’s the transfer to the cruise ship?
        responses:
          - target: Fragen Sie unten am Schalter der Reederei.
            meaning: Ask at the cruise line’s desk downstairs.
          - target: Nach Steinwerder oder nach Kiel?
            meaning: To Steinwerder or to Kiel?
      kiel:
        target: Gibt es einen direkten Bus nach Kiel?
        english: Is there a direct bus to Kiel?
        responses:
          - target: Ja, den Kielius.
            meaning: Yes, the Kielius.
          - target: Ja, er hält vor der Ankunftshalle.
            meaning: Yes, it stops outside arrivals.
