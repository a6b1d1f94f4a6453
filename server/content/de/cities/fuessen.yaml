name: Füssen
countryCode: DE
position: [47.5696, 10.7004]
radiusKm: 10
venues:
  neuschwanstein:
    name: Schloss Neuschwanstein
    englishName: Neuschwanstein Castle
    kind: Castle
    scenario: museum
    position: [47.5576, 10.7498]
    matchRadiusM: 130
    note: >-
      The castle is seen only on a timed tour, and latecomers lose their place. Tickets are not sold up here, and photography is forbidden
      inside.
    phrases:
      number:
        target: Wann wird meine Tournummer aufgerufen?
        english: When will my tour number be called?
        responses:
          - target: Sie erscheint im Hof auf der Anzeige.
            meaning: It appears on the display in the courtyard.
          - target: In fünf Minuten, am Drehkreuz.
            meaning: In five minutes, at the turnstile.
      missed:
        target: Wir haben unsere Einlasszeit verpasst. Lässt sich da noch etwas machen?
        english: We’ve missed our entry time. Can anything be done?
        responses:
          - target: Die Karte ist leider verfallen.
            meaning: The ticket’s no longer valid, I’m afraid.
          - target: Fragen Sie dort am Schalter.
            meaning: Ask at the desk there.
      carriage:
        target: Wo fährt die Kutsche ins Tal ab?
        english: Where does the carriage back down leave from?
        responses:
          - target: Unterhalb des Schlosses, beim Restaurant.
            meaning: Below the castle, by the restaurant.
          - target: Fünf Minuten bergab, Sie zahlen beim Kutscher.
            meaning: Five minutes downhill; pay the driver.
      stairs:
        target: Muss man im Schloss viele Treppen steigen?
        english: Are there many stairs to climb inside the castle?
        responses:
          - target: Ja, hinauf und wieder hinunter.
            meaning: Yes, up and down again.
          - target: Ja, den Aufzug gibt es nur nach Anmeldung.
            meaning: Yes; the lift is by prior arrangement only.
      throne:
        isSmallTalk: true
        target: Warum steht im Thronsaal kein Thron?
        english: Why is there no throne in the throne room?
        responses:
          - target: Der König starb vorher.
            meaning: The king died first.
          - target: Er wurde nie gebaut.
            meaning: It was never made.
      lived:
        isSmallTalk: true
        target: Wie lange hat Ludwig hier gewohnt?
        english: How long did Ludwig live here?
        responses:
          - target: Nicht einmal ein halbes Jahr.
            meaning: Not even six months.
          - target: Nur kurz, auf einer Baustelle.
            meaning: Only briefly, on a building site.
  hohenschwangau:
    name: Schloss Hohenschwangau
    englishName: Hohenschwangau Castle
    kind: Castle
    scenario: museum
    position: [47.5557, 10.7363]
    matchRadiusM: 100
    note: >-
      Ludwig II spent childhood summers in this yellow castle. Visits are by timed tour; leave ample time if you are seeing both castles.
    phrases:
      both:
        target: Schaffen wir danach noch Neuschwanstein?
        english: Will we still manage Neuschwanstein afterwards?
        responses:
          - target: Ja, wenn zwei Stunden dazwischen liegen.
            meaning: Yes, if there are two hours in between.
          - target: Das wird sehr knapp.
            meaning: That’ll be very tight.
      telescope:
        isSmallTalk: true
        target: Hat Ludwig durch dieses Fernrohr den Bau beobachtet?
        english: Did Ludwig watch the building work through this telescope?
        responses:
          - target: Ja, von diesem Fenster aus.
            meaning: Yes, from this window.
          - target: So wird es erzählt.
            meaning: That’s the story.
      piano:
        isSmallTalk: true
        target: Hat Wagner auf diesem Klavier gespielt?
        english: Did Wagner play this piano?
        responses:
          - target: Ja, für den König allein.
            meaning: Yes, for the king alone.
          - target: Ja, als er hier zu Gast war.
            meaning: Yes, when he was a guest here.
      swans:
        isSmallTalk: true
        target: Warum sind hier überall Schwäne?
        english: Why are there swans everywhere?
        responses:
          - target: Der Schwan war das Wappentier der Ritter von Schwangau.
            meaning: The swan was the emblem of the knights of Schwangau.
          - target: Wegen der Sage vom Schwanenritter.
            meaning: Because of the Swan Knight legend.
  marienbruecke:
    name: Marienbrücke
    englishName: Queen Mary’s Bridge
    kind: Bridge
    scenario: outdoor_sight
    position: [47.555, 10.7494]
    matchRadiusM: 70
    note: >-
      This footbridge over a gorge gives the famous view of Neuschwanstein. Numbers are limited, so queue, take your picture and make room,
      allowing plenty of time before a castle tour. “Gesperrt” means closed, often for ice; never climb round the barrier.
    phrases:
      open:
        target: Ist die Marienbrücke heute freigegeben?
        english: Is the bridge open today?
        responses:
          - target: Ja, aber mit Wartezeit.
            meaning: Yes, but there’s a wait.
          - target: Nein, sie ist wegen Glatteis gesperrt.
            meaning: No, it’s closed because of ice.
      castle:
        target: Wie lange brauche ich von der Brücke zum Schlosstor?
        english: How long do I need from the bridge to the castle gate?
        responses:
          - target: Eine Viertelstunde, meist bergab.
            meaning: A quarter of an hour, mostly downhill.
          - target: Gehen Sie lieber jetzt los.
            meaning: You’d better set off now.
      planks:
        target: Ist es normal, dass die Bretter nachgeben?
        english: Is it normal for the planks to give?
        responses:
          - target: Ja, die federn immer.
            meaning: Yes, they always flex.
          - target: Ja, einfach nicht runterschauen.
            meaning: Yes, just don’t look down.
      shuttle:
        target: Wo hält der Pendelbus ins Tal?
        english: Where does the shuttle bus down stop?
        responses:
          - target: Gleich vorne an der Wendeplatte.
            meaning: Just ahead at the turning circle.
          - target: Bei Schnee fährt er nicht.
            meaning: It doesn’t run in snow.
  museum-der-koenige:
    name: Museum der bayerischen Könige
    englishName: Museum of the Bavarian Kings
    scenario: museum
    position: [47.5538, 10.7365]
    matchRadiusM: 55
    note: >-
      This museum on the Alpsee shore tells the Wittelsbach family’s story and fills the wait between castle tours. Tell the desk your tour
      time and ask “Schaffen wir das?” before paying. Remember that Neuschwanstein is a long uphill walk from here.
    phrases:
      before-castle-tour:
        target: Unsere Führung im Schloss ist in einer Stunde. Schaffen wir vorher das Museum?
        english: Our castle tour is in an hour. Can we fit in the museum first?
        responses:
          - target: Welches Schloss denn?
            meaning: Which castle?
          - target: Das wird knapp, kommen Sie lieber danach.
            meaning: That’ll be tight; better come afterwards.
      cloak:
        target: Wo ist König Ludwigs blauer Mantel?
        english: Where’s King Ludwig’s blue robe?
        responses:
          - target: Oben, in der Mitte.
            meaning: Upstairs, in the middle.
          - target: In dem Raum, der ihm gewidmet ist.
            meaning: In the room devoted to him.
      lake:
        target: Wie lange läuft man um den Alpsee?
        english: How long is the walk round the Alpsee?
        responses:
          - target: Etwa anderthalb Stunden.
            meaning: About an hour and a half.
          - target: Im Winter ist der Weg gesperrt.
            meaning: The path is closed in winter.
      death:
        isSmallTalk: true
        target: Wie ist der Märchenkönig gestorben?
        english: How did the fairy-tale king die?
        responses:
          - target: Man fand ihn tot im Starnberger See, mehr weiß man nicht sicher.
            meaning: He was found dead in Lake Starnberg; no more is known for certain.
          - target: Darüber streitet man bis heute.
            meaning: People still argue about it.
      family:
        isSmallTalk: true
        target: Gibt es die Wittelsbacher heute noch?
        english: Does the Wittelsbach family still exist?
        responses:
          - target: Ja, sehen Sie sich den Stammbaum an.
            meaning: Yes, look at the family tree.
          - target: Ja, aber ohne Krone.
            meaning: Yes, but without a crown.
  hohes-schloss:
    name: Hohes Schloss
    englishName: High Castle
    kind: Castle
    scenario: museum
    position: [47.5673, 10.6973]
    matchRadiusM: 70
    note: >-
      The bishops’ castle above Füssen is known for the illusionist painting in its courtyard, which you can walk into. Part of it is
      offices, so follow the signs for the “Galerie”. Ask there about the tower, and about a joint ticket with the town museum.
    phrases:
      tower:
        target: Darf man in die Türmerstube?
        english: Can you go into the watchman’s room?
        responses:
          - target: Ja, über den Wehrgang.
            meaning: Yes, along the battlements.
          - target: Ja, mit der Karte für die Galerie.
            meaning: Yes, with the gallery ticket.
      ceiling:
        target: Wo ist der Rittersaal mit der geschnitzten Decke?
        english: Where’s the Knights’ Hall with the carved ceiling?
        responses:
          - target: Im Nordflügel.
            meaning: In the north wing.
          - target: Mitten in der Gemäldegalerie.
            meaning: In the middle of the picture gallery.
      painted:
        isSmallTalk: true
        target: Sind die Erker im Hof nur gemalt?
        english: Are the oriels in the courtyard only painted on?
        responses:
          - target: Ja, die Malerei ist fünfhundert Jahre alt.
            meaning: Yes, the painting is five hundred years old.
          - target: Fast alle, gehen Sie mal näher hin.
            meaning: Nearly all; go closer.
      bishops:
        isSmallTalk: true
        target: Hat dieses Schloss auch König Ludwig gehört?
        english: Did this castle belong to King Ludwig too?
        responses:
          - target: Gebaut haben es die Bischöfe von Augsburg.
            meaning: It was built by the bishops of Augsburg.
          - target: Gewohnt hat er hier nie.
            meaning: He never lived here.
  st-mang:
    name: Museum der Stadt Füssen
    englishName: Füssen Town Museum
    scenario: museum
    position: [47.5666, 10.6995]
    matchRadiusM: 55
    note: >-
      The town museum occupies the Baroque abbey of St Mang; ask for the “Kloster” and enter from its courtyard. Have the desk point out the
      “Totentanz”, the Dance of Death, which is easily missed. The old lutes and violins are for looking at only.
    phrases:
      lutes:
        target: Wo sind die alten Lauten und Geigen?
        english: Where are the old lutes and violins?
        responses:
          - target: Hinter den Festsälen.
            meaning: Beyond the state rooms.
          - target: Dort, mit einer ganzen Werkstatt.
            meaning: There, with a whole workshop.
      dance:
        target: Komme ich von hier zum Füssener Totentanz?
        english: Can I get to the Füssen Dance of Death from here?
        responses:
          - target: Ja, unten in der Annakapelle.
            meaning: Yes, down in St Anne’s Chapel.
          - target: Ja, am Ende des Rundgangs.
            meaning: Yes, at the end of the route.
      falls:
        target: Wie weit ist es vom Kloster zum Lechfall?
        english: How far is the Lech waterfall from the abbey?
        responses:
          - target: Eine Viertelstunde am Fluss entlang.
            meaning: A quarter of an hour along the river.
          - target: Über die Brücke und dann rechts.
            meaning: Over the bridge and then right.
      library:
        isSmallTalk: true
        target: Warum hat die Bibliothek ein Loch im Boden?
        english: Why does the library have a hole in the floor?
        responses:
          - target: Darunter lag der Speisesaal der Mönche.
            meaning: The monks’ refectory was underneath.
          - target: Damit man in den Speisesaal hinunterschauen kann.
            meaning: So that you can look down into the refectory.
  tegelbergbahn:
    name: Tegelbergbahn
    englishName: Tegelberg Cable Car
    scenario: boat_cable_car
    position: [47.5685, 10.7565]
    matchRadiusM: 250
    note: >-
      The cable car climbs the mountain behind Neuschwanstein, with gentle slopes and a summer toboggan run at its foot. Tell the cashier
      which you mean, as tickets differ. Ask for the “letzte Talfahrt”, the last ride down, because the walk takes hours.
    phrases:
      hike:
        target: Kann man vom Tegelberg zur Marienbrücke absteigen?
        english: Can you hike down from the Tegelberg to the Marienbrücke?
        responses:
          - target: Ja, wenn Sie trittsicher sind.
            meaning: Yes, if you’re sure-footed.
          - target: Nicht bei Schnee.
            meaning: Not in snow.
      castle:
        target: Sieht man Neuschwanstein aus der Gondel?
        english: Can you see Neuschwanstein from the cable car?
        responses:
          - target: Ja, stellen Sie sich nach rechts.
            meaning: Yes, stand on the right.
          - target: Ja, gleich am Anfang.
            meaning: Yes, right at the start.
      toboggan:
        target: Läuft die Sommerrodelbahn heute?
        english: Is the summer toboggan run open today?
        responses:
          - target: Ja, solange es trocken bleibt.
            meaning: Yes, as long as it stays dry.
          - target: Erst wenn die Bahn abgetrocknet ist.
            meaning: Not until the track has dried.
      tandem:
        target: Wo treffe ich den Piloten für den Tandemflug?
        english: Where do I meet the pilot for my tandem flight?
        responses:
          - target: Hier an der Talstation.
            meaning: Here at the bottom station.
          - target: Rufen Sie ihn an, der Wind ist zu stark.
            meaning: Ring him; the wind’s too strong.
  kristall-therme:
    name: Königliche Kristall-Therme
    englishName: Royal Crystal Spa
    scenario: thermal_spa
    position: [47.5745, 10.7365]
    matchRadiusM: 130
    note: >-
      These salt-water baths in Schwangau look towards the royal castles. At some times the whole complex is nude, so ask before paying.
    phrases:
      nude:
        target: Ab wann wird heute überall ohne Kleidung gebadet?
        english: From what time is it nude bathing throughout today?
        responses:
          - target: Ab neunzehn Uhr.
            meaning: From seven pm.
          - target: Heute nur in der Sauna.
            meaning: Only in the sauna today.
      view:
        target: Aus welchem Becken sieht man die Königsschlösser?
        english: Which pool has a view of the royal castles?
        responses:
          - target: Aus dem Außenbecken.
            meaning: The outdoor one.
          - target: Von draußen, abends sind sie beleuchtet.
            meaning: From outside; they’re floodlit in the evening.
      salt:
        target: Welches Becken hat das meiste Salz?
        english: Which pool is saltiest?
        responses:
          - target: Das kleine, da schweben Sie.
            meaning: The small one; you float in it.
          - target: Dieses hier, passen Sie auf die Augen auf.
            meaning: This one; mind your eyes.
      crystals:
        isSmallTalk: true
        target: Sind die Kristalle in der Grotte echt?
        english: Are the crystals in the grotto real?
        responses:
          - target: Ja, alles echte Steine.
            meaning: Yes, all real stones.
          - target: Ja, daher unser Name.
            meaning: Yes, hence our name.
  schlossbrauhaus:
    name: Schlossbrauhaus Schwangau
    kind: Brewery
    scenario: restaurant
    position: [47.5765, 10.737]
    matchRadiusM: 80
    note: >-
      This Schwangau brewery inn has a terrace facing the mountains. Greet the server with “Grüß Gott” and ask for “eine Halbe”, half a
      litre of the house beer. The Allgäu dish to order is “Kässpatzen”, cheese noodles with onions, and it is very filling.
    phrases:
      beer:
        target: Welches Bier brauen Sie hier in Schwangau?
        english: Which beer do you brew here in Schwangau?
        responses:
          - target: Helles, Dunkles und Weizen.
            meaning: Pale, dark and wheat.
          - target: Alle, die auf der Tafel stehen.
            meaning: All those on the board.
      spaetzle:
        target: Sind die Kässpatzen mit Allgäuer Bergkäse?
        english: Is the cheese spätzle made with Allgäu mountain cheese?
        responses:
          - target: Ja, und mit Emmentaler.
            meaning: Yes, and Emmental.
          - target: Ja, die sind kräftig.
            meaning: Yes, it’s strong.
      kraut:
        target: Was sind Krautkrapfen?
        english: What are Krautkrapfen?
        responses:
          - target: Nudelrollen mit Sauerkraut.
            meaning: Pasta rolls with sauerkraut.
          - target: Etwas Deftiges, nichts Süßes.
            meaning: Something hearty, nothing sweet.
      view:
        target: Sieht man vom Biergarten aus das Schloss?
        english: Can you see the castle from the beer garden?
        responses:
          - target: Ja, von den vorderen Tischen.
            meaning: Yes, from the front tables.
          - target: Wenn die Wolken weg sind, ja.
            meaning: When the clouds have gone, yes.
  bahnhof:
    name: Bahnhof Füssen
    localName: Füssen
    englishName: Füssen Station
    scenario: train_station
    position: [47.5701, 10.6975]
    matchRadiusM: 100
    note: >-
      The line from Munich ends here, and castle buses fill as each train arrives, so walk straight to the stops beside the station. Ask the
      driver for “Hohenschwangau”, the village below both castles. Show your Bayern-Ticket before paying, as it usually covers the bus.
    phrases:
      castles:
        target: Welcher Bus fährt zu den Königsschlössern?
        english: Which bus goes to the royal castles?
        responses:
          - target: Der nach Hohenschwangau.
            meaning: The one to Hohenschwangau.
          - target: Der, wo alle anstehen.
            meaning: The one everyone’s queuing for.
      ticket:
        target: Gilt mein Bayern-Ticket auch im Bus zum Schloss?
        english: Is my Bavaria ticket valid on the castle bus too?
        responses:
          - target: Ja, einfach dem Fahrer zeigen.
            meaning: Yes, just show the driver.
          - target: Ja, nur nicht im Pendelbus zur Brücke.
            meaning: Yes, just not on the shuttle to the bridge.
      wies:
        target: Komme ich heute noch zur Wieskirche und zurück?
        english: Can I still get to the Wies church and back today?
        responses:
          - target: Ja, wenn Sie den nächsten Bus nehmen.
            meaning: Yes, if you take the next bus.
          - target: Hin schon, zurück nicht mehr.
            meaning: There, yes, but not back.
      munich:
        target: Fährt der nächste Zug bis München durch?
        english: Does the next train run through to Munich?
        responses:
          - target: Ja, in gut zwei Stunden.
            meaning: Yes, in just over two hours.
          - target: Nein, in Buchloe umsteigen.
            meaning: No, change at Buchloe.
