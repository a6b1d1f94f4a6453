name: Berlin
countryCode: DE
position: [52.517, 13.3889]
radiusKm: 24
venues:
  reichstag:
    name: Reichstagsgebäude
    englishName: Reichstag Building
    kind: Parliament
    scenario: attraction
    position: [52.5186, 13.3762]
    matchRadiusM: 130
    note: >-
      Visits to the glass dome need advance registration and original photo ID. Security is like an airport’s, and parliamentary business
      can close the roof at short notice.
    phrases:
      registered:
        target: Wir sind für die Kuppel angemeldet.
        english: We’re registered for the dome.
        responses:
          - target: Die Bestätigung und die Ausweise, bitte.
            meaning: Your confirmation and IDs, please.
          - target: Sie sind zu früh, bitte noch warten.
            meaning: You’re early; please wait.
      same-day:
        target: Kann man sich spontan für die Kuppel anmelden?
        english: Can you register for the dome on the day?
        responses:
          - target: Ja, bei der Servicestelle gegenüber.
            meaning: Yes, at the service office opposite.
          - target: Erst wieder für übermorgen.
            meaning: Not until the day after tomorrow.
      sitting:
        target: Tagt der Bundestag heute?
        english: Is the Bundestag sitting today?
        responses:
          - target: Ja, es ist Sitzungswoche.
            meaning: Yes, it’s a sitting week.
          - target: Nein, der Saal ist leer.
            meaning: No, the chamber’s empty.
      graffiti:
        target: Sieht man die Inschriften der sowjetischen Soldaten?
        english: Can you see the Soviet soldiers’ graffiti?
        responses:
          - target: Nur bei einer Hausführung.
            meaning: Only on a tour of the building.
          - target: Vom Dach aus leider nicht.
            meaning: Not from the roof, I’m afraid.
      roof-restaurant:
        target: Kann man neben der Kuppel etwas essen?
        english: Can you get something to eat beside the dome?
        responses:
          - target: Ja, im Restaurant, mit Reservierung.
            meaning: Yes, in the restaurant, with a booking.
          - target: Heute ist dort alles voll.
            meaning: It’s fully booked today.
  brandenburger-tor:
    name: Brandenburger Tor
    englishName: Brandenburg Gate
    kind: Monument
    scenario: outdoor_sight
    position: [52.5163, 13.3777]
    matchRadiusM: 90
    note: >-
      The gate stands in an open square and needs no ticket. Costumed performers expect payment for photographs, and people with petitions
      may be distracting you for pickpockets.
    phrases:
      walk-through:
        target: Darf man mitten durch das Tor gehen?
        english: Can you walk through the middle of the gate?
        responses:
          - target: Ja, früher durfte das nur der Kaiser mit seiner Familie.
            meaning: Yes; once only the Kaiser and his family could.
          - target: Heute nicht, da wird eine Bühne aufgebaut.
            meaning: Not today; they’re putting up a stage.
      silence:
        target: Wo ist der Raum der Stille?
        english: Where’s the Room of Silence?
        responses:
          - target: Im nördlichen Torhaus.
            meaning: In the north gatehouse.
          - target: Gleich rechts neben den Säulen.
            meaning: Just to the right of the columns.
      barriers:
        target: Warum ist der Pariser Platz abgesperrt?
        english: Why is Pariser Platz cordoned off?
        responses:
          - target: Wegen eines Staatsbesuchs.
            meaning: Because of a state visit.
          - target: Nachher ist hier eine Demo.
            meaning: There’s a demonstration here later.
      wall:
        isSmallTalk: true
        target: Auf welcher Seite des Tors stand die Mauer?
        english: Which side of the gate was the Wall on?
        responses:
          - target: Auf der Seite zum Tiergarten hin.
            meaning: On the Tiergarten side.
          - target: Da, wo die Pflastersteine im Asphalt sind.
            meaning: Where the cobbles are set in the tarmac.
      quadriga:
        isSmallTalk: true
        target: Wer lenkt die Quadriga?
        english: Who’s driving the chariot?
        responses:
          - target: Die Siegesgöttin Viktoria.
            meaning: Victoria, goddess of victory.
          - target: Eine Göttin, Napoleon hatte sie mal entführt.
            meaning: A goddess; Napoleon once carried her off.
  neues-museum:
    name: Neues Museum
    englishName: New Museum
    scenario: museum
    position: [52.5201, 13.3977]
    note: >-
      The Egyptian and prehistoric collections occupy a building that keeps its war scars. Book a time slot, and put your camera away in
      Nefertiti’s room.
    phrases:
      nefertiti:
        target: Wo finde ich die Nofretete?
        english: Where do I find Nefertiti?
        responses:
          - target: Im Nordkuppelsaal.
            meaning: In the north dome room.
          - target: Eine Treppe höher, ganz am Ende.
            meaning: One flight up, at the far end.
      photo:
        target: Von wo darf ich die Büste fotografieren?
        english: From where may I photograph the bust?
        responses:
          - target: Nur von außerhalb des Saals.
            meaning: Only from outside the room.
          - target: Hinter dieser Linie, ohne Blitz.
            meaning: Behind this line, without flash.
      gold-hat:
        target: Ist der Goldhut auch in diesem Haus?
        english: Is the Golden Hat in this building too?
        responses:
          - target: Ja, oben bei der Bronzezeit.
            meaning: Yes, upstairs in the Bronze Age.
          - target: Ja, auf Ebene drei.
            meaning: Yes, on level three.
      island:
        target: Gibt es eine Karte für die ganze Museumsinsel?
        english: Is there a ticket for the whole of Museum Island?
        responses:
          - target: Ja, die gilt einen Tag.
            meaning: Yes, it lasts one day.
          - target: Ja, aber nicht alle Häuser sind offen.
            meaning: Yes, but not all the museums are open.
  alte-nationalgalerie:
    name: Alte Nationalgalerie
    englishName: Old National Gallery
    scenario: museum
    position: [52.5208, 13.3982]
    matchRadiusM: 60
    note: >-
      This temple-like gallery of nineteenth-century art can have a queue, so book a “Zeitfenster”, a time slot. Tell the desk if you are
      seeing other Museum Island houses that day, as one ticket can cover them. Start with the Romantics on the top floor and work down.
    phrases:
      monk:
        target: Hängt der Mönch am Meer oben?
        english: Is The Monk by the Sea upstairs?
        responses:
          - target: Ja, im Caspar-David-Friedrich-Saal.
            meaning: Yes, in the Caspar David Friedrich room.
          - target: Ja, neben der Abtei im Eichwald.
            meaning: Yes, beside The Abbey in the Oakwood.
      menzel:
        target: Ich möchte Menzels Eisenwalzwerk sehen.
        english: I’d like to see Menzel’s Iron Rolling Mill.
        responses:
          - target: Das hängt gleich auf dieser Etage.
            meaning: It’s right on this floor.
          - target: Hinter den Skulpturen, geradeaus.
            meaning: Past the sculptures, straight on.
      impressionists:
        target: Haben Sie auch Manet und Monet?
        english: Do you have Manet and Monet too?
        responses:
          - target: Ja, im mittleren Geschoss.
            meaning: Yes, on the middle floor.
          - target: Ja, aber einige Bilder sind gerade verliehen.
            meaning: Yes, but some pictures are out on loan.
      step-free-entrance:
        target: Komme ich auch ohne Treppe in die Nationalgalerie?
        english: Can I get into the National Gallery without using stairs?
        responses:
          - target: Ja, an der Seite ist ein Aufzug.
            meaning: Yes, there’s a lift at the side.
          - target: Mit Rollstuhl? Ich hole einen Kollegen.
            meaning: With a wheelchair? I’ll fetch a colleague.
      rider:
        isSmallTalk: true
        target: Wer ist der Reiter auf der Freitreppe?
        english: Who’s the horseman on the steps outside?
        responses:
          - target: Friedrich Wilhelm der Vierte.
            meaning: Frederick William the Fourth.
          - target: Der König, auf den die Museumsinsel zurückgeht.
            meaning: The king who conceived Museum Island.
  berliner-dom:
    name: Berliner Dom
    englishName: Berlin Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [52.5191, 13.401]
    note: >-
      The Protestant cathedral charges sightseers but not worshippers. Say “Zum Gottesdienst” at the door only if you will stay for the
      service, and keep your camera away during it. The walkway round the dome is reached by stairs alone.
    phrases:
      dome:
        target: Wie viele Stufen sind es zum Kuppelumgang?
        english: How many steps is it to the dome walkway?
        responses:
          - target: Etwa zweihundertsiebzig.
            meaning: About two hundred and seventy.
          - target: Viele, und oben wird es eng.
            meaning: A lot, and it gets narrow at the top.
      crypt:
        target: Ist die Hohenzollerngruft zugänglich?
        english: Is the Hohenzollern crypt open?
        responses:
          - target: Ja, am Ende des Rundgangs.
            meaning: Yes, at the end of the route.
          - target: Heute leider gesperrt.
            meaning: It’s closed today, sorry.
      organ:
        target: Wann kann man die Sauer-Orgel hören?
        english: When can you hear the Sauer organ?
        responses:
          - target: Bei der Andacht am Mittag.
            meaning: At midday prayers.
          - target: Am Samstag ist ein Konzert.
            meaning: There’s a concert on Saturday.
      emperor:
        isSmallTalk: true
        target: Wo saß früher der Kaiser?
        english: Where did the Kaiser use to sit?
        responses:
          - target: In der Loge gegenüber vom Altar.
            meaning: In the box facing the altar.
          - target: Oben, er hatte eine eigene Treppe.
            meaning: Up there; he had his own staircase.
  fernsehturm:
    name: Berliner Fernsehturm
    englishName: Berlin TV Tower
    kind: Tower
    scenario: attraction
    position: [52.5208, 13.4094]
    note: >-
      Tickets for the television tower are timed, and bags are checked. Ask about visibility before paying, and book the revolving
      restaurant separately.
    phrases:
      next-lift:
        target: Wie lange wartet man ohne Zeitfenster auf den Aufzug?
        english: How long is the wait for the lift without a time slot?
        responses:
          - target: Im Moment etwa eine Stunde.
            meaning: About an hour at the moment.
          - target: Heute geht es nur noch mit Reservierung.
            meaning: It’s bookings only for the rest of today.
      clouds:
        target: Steckt die Kugel heute in den Wolken?
        english: Is the sphere in the clouds today?
        responses:
          - target: Nein, die Sicht ist super.
            meaning: No, the view’s great.
          - target: Ja, man sieht fast nichts.
            meaning: Yes, you can see almost nothing.
      clock:
        target: Wo finde ich die Weltzeituhr?
        english: Where do I find the World Clock?
        responses:
          - target: Hinter dem Bahnhof, auf dem Alex.
            meaning: Behind the station, on Alexanderplatz.
          - target: Unter den Gleisen durch, dann rechts.
            meaning: Under the tracks, then right.
      revolve:
        isSmallTalk: true
        target: Wie lange braucht das Restaurant für eine Umdrehung?
        english: How long does the restaurant take to go round?
        responses:
          - target: Ungefähr eine Stunde.
            meaning: About an hour.
          - target: Ziemlich lange, man merkt die Drehung kaum.
            meaning: Quite long; you hardly notice it turning.
      height:
        isSmallTalk: true
        target: Wie hoch liegt die Aussichtsetage?
        english: How high is the viewing floor?
        responses:
          - target: Gut zweihundert Meter.
            meaning: A good two hundred metres.
          - target: Gut auf halber Höhe, in der Kugel.
            meaning: A bit over halfway up, in the sphere.
  east-side-gallery:
    name: East Side Gallery
    kind: Monument
    scenario: outdoor_sight
    position: [52.505, 13.4397]
    matchRadiusM: 450
    note: >-
      Murals cover the longest surviving stretch of the Wall, beside a busy road. It is open-air, and you must not write on it. Ignore
      street gambling games, which are a con.
    phrases:
      kiss:
        target: Wo ist das Bild mit dem Bruderkuss?
        english: Where’s the picture of the fraternal kiss?
        responses:
          - target: Da, wo die vielen Leute stehen.
            meaning: Where all those people are standing.
          - target: Weiter Richtung Oberbaumbrücke.
            meaning: Further towards the Oberbaum Bridge.
      trabant:
        target: Kommt das Bild mit dem Trabi noch?
        english: Is the picture of the Trabant still ahead?
        responses:
          - target: Ja, ein Stück weiter.
            meaning: Yes, a bit further on.
          - target: An dem sind Sie schon vorbei.
            meaning: You’ve already passed it.
      east:
        isSmallTalk: true
        target: Gehörte diese Seite der Spree zum Osten?
        english: Was this side of the Spree the East?
        responses:
          - target: Ja, Kreuzberg drüben war Westen.
            meaning: Yes, Kreuzberg over there was the West.
          - target: Ja, der Fluss war Grenzgebiet.
            meaning: Yes, the river was the border zone.
      length:
        isSmallTalk: true
        target: Wie lang ist das bemalte Mauerstück?
        english: How long is the painted stretch of Wall?
        responses:
          - target: Etwas über einen Kilometer.
            meaning: A little over a kilometre.
          - target: Zu Fuß zwanzig Minuten.
            meaning: Twenty minutes on foot.
  gedenkstaette-berliner-mauer:
    name: Gedenkstätte Berliner Mauer
    englishName: Berlin Wall Memorial
    kind: Memorial
    scenario: outdoor_sight
    position: [52.5351, 13.3902]
    matchRadiusM: 300
    note: >-
      The memorial runs along Bernauer Strasse and preserves a full section of the border strip. People died here, so keep your voice down
      and stay off the walls.
    phrases:
      platform:
        target: Von wo sieht man in den Todesstreifen?
        english: From where can you look into the death strip?
        responses:
          - target: Vom Turm am Dokumentationszentrum.
            meaning: From the tower at the documentation centre.
          - target: Durch die Schlitze in der Mauer.
            meaning: Through the slits in the wall.
      ghost:
        target: Gibt es etwas über die Geisterbahnhöfe?
        english: Is there anything about the ghost stations?
        responses:
          - target: Ja, unten im Nordbahnhof.
            meaning: Yes, down in Nordbahnhof station.
          - target: Ja, eine kleine Ausstellung im Bahnhof nebenan.
            meaning: Yes, a small exhibition in the station next door.
      tunnels:
        isSmallTalk: true
        target: Wo verliefen die Fluchttunnel?
        english: Where did the escape tunnels run?
        responses:
          - target: Die Platten im Rasen zeigen es.
            meaning: The plates in the grass show it.
          - target: Weiter oben an der Straße.
            meaning: Further up the street.
      window:
        isSmallTalk: true
        target: Wer sind die Menschen im Fenster des Gedenkens?
        english: Who are the people in the Window of Remembrance?
        responses:
          - target: Die Todesopfer der Mauer.
            meaning: Those who died at the Wall.
          - target: Die meisten starben auf der Flucht.
            meaning: Most died trying to escape.
  holocaust-memorial:
    name: Denkmal für die ermordeten Juden Europas
    englishName: Memorial to the Murdered Jews of Europe
    kind: Memorial
    scenario: outdoor_sight
    position: [52.5139, 13.3787]
    matchRadiusM: 110
    note: >-
      You may walk into the field of concrete slabs from any side, but do not climb on them or pose. The underground information centre has
      a security check.
    phrases:
      centre:
        target: Wo geht es hinunter zum Ort der Information?
        english: Where’s the way down to the information centre?
        responses:
          - target: An der südöstlichen Ecke.
            meaning: At the south-east corner.
          - target: Dort, wo die Schlange steht.
            meaning: Over where the queue is.
      names:
        target: Kann ich nach dem Namen eines Opfers suchen?
        english: Can I search for a victim’s name?
        responses:
          - target: Ja, an den Computern am Ende.
            meaning: Yes, at the computers at the end.
          - target: Ich helfe Ihnen gern dabei.
            meaning: I’ll gladly help you.
      other:
        target: Wo ist das Denkmal für die Sinti und Roma?
        english: Where’s the memorial to the Sinti and Roma?
        responses:
          - target: Im Tiergarten, nahe am Reichstag.
            meaning: In the Tiergarten, near the Reichstag.
          - target: Am Tor vorbei, dann links.
            meaning: Past the gate, then left.
      slabs:
        isSmallTalk: true
        target: Hat die Zahl der Stelen eine Bedeutung?
        english: Does the number of slabs mean anything?
        responses:
          - target: Nein, sie ergab sich aus der Fläche.
            meaning: No, it followed from the size of the site.
          - target: Nein, die Deutung bleibt offen.
            meaning: No, the meaning is left open.
  topographie-des-terrors:
    name: Topographie des Terrors
    englishName: Topography of Terror
    scenario: museum
    position: [52.5067, 13.3836]
    matchRadiusM: 120
    note: >-
      This documentation centre stands where the Gestapo and SS had their headquarters. Texts are in German and English; ask at the desk
      about a “Führung” if you want a guide. Much is distressing, so look ahead before bringing children through, and do not pose for
      pictures.
    phrases:
      trench:
        target: Ist die Ausstellung im Graben geöffnet?
        english: Is the exhibition in the trench open?
        responses:
          - target: Ja, bis es dunkel wird.
            meaning: Yes, until it gets dark.
          - target: Im Winter nur teilweise.
            meaning: Only partly in winter.
      library:
        target: Kann ich in der Bibliothek zu Tätern recherchieren?
        english: Can I research perpetrators in the library?
        responses:
          - target: Ja, werktags im Untergeschoss.
            meaning: Yes, on weekdays in the basement.
          - target: Ja, die Akten liegen aber im Bundesarchiv.
            meaning: Yes, though the files are in the Federal Archives.
      gestapo:
        isSmallTalk: true
        target: Wo genau stand die Zentrale der Gestapo?
        english: Where exactly was the Gestapo headquarters?
        responses:
          - target: Hier, direkt an der Straße.
            meaning: Here, right on the street.
          - target: Nur Reste der Keller sind erhalten.
            meaning: Only remains of the cellars survive.
      wall:
        isSmallTalk: true
        target: Ist das Mauerstück am Gelände echt?
        english: Is the stretch of Wall by the site real?
        responses:
          - target: Ja, es steht noch an der ursprünglichen Stelle.
            meaning: Yes, it’s in its original position.
          - target: Ja, die Löcher sind von Souvenirjägern.
            meaning: Yes, souvenir hunters made the holes.
  juedisches-museum:
    name: Jüdisches Museum Berlin
    englishName: Jewish Museum Berlin
    scenario: museum
    position: [52.5023, 13.3954]
    matchRadiusM: 90
    note: >-
      Enter through the Baroque building and allow time for security. Libeskind’s zinc extension is reached underground, along deliberately
      sloping corridors.
    phrases:
      libeskind:
        target: Wie kommt man in den Libeskind-Bau?
        english: How do you get into the Libeskind building?
        responses:
          - target: Über die Treppe nach unten.
            meaning: Down the stairs.
          - target: Nur unterirdisch, von hier aus.
            meaning: Only underground, from here.
      faces:
        target: Darf man über die eisernen Gesichter gehen?
        english: May one walk on the iron faces?
        responses:
          - target: Ja, das ist so gedacht.
            meaning: Yes, that’s the intention.
          - target: Ja, aber vorsichtig.
            meaning: Yes, but carefully.
      exile:
        target: Ist der Garten des Exils offen?
        english: Is the Garden of Exile open?
        responses:
          - target: Ja, der Boden ist dort schief.
            meaning: Yes; the ground slopes there.
          - target: Bei Glätte bleibt er zu.
            meaning: It stays shut when it’s icy.
      ark:
        target: Wo ist die Arche für Kinder?
        english: Where’s the children’s ark?
        responses:
          - target: Auf der anderen Straßenseite.
            meaning: Across the street.
          - target: Gegenüber, Sie brauchen ein Zeitfenster.
            meaning: Opposite; you need a time slot.
  schloss-charlottenburg:
    name: Schloss Charlottenburg
    englishName: Charlottenburg Palace
    kind: Palace
    scenario: museum
    position: [52.5209, 13.2957]
    matchRadiusM: 250
    note: >-
      The palace has separate entrances, so tell the cashier “Altes Schloss”, “Neuer Flügel” or both. A combined ticket adds the garden
      buildings; ask which are open, especially in winter. Hand in large bags and keep clear of the silk walls.
    phrases:
      gallery:
        target: Welches Ticket brauche ich für die Goldene Galerie?
        english: Which ticket do I need for the Golden Gallery?
        responses:
          - target: Das für den Neuen Flügel.
            meaning: The one for the New Wing.
          - target: Nehmen Sie das für alle Häuser.
            meaning: Take the one for all the buildings.
      porcelain:
        target: Ist das Porzellankabinett im Alten Schloss?
        english: Is the porcelain cabinet in the Old Palace?
        responses:
          - target: Ja, im Erdgeschoss.
            meaning: Yes, on the ground floor.
          - target: Ja, der Rundgang führt hindurch.
            meaning: Yes, the route takes you through it.
      orangery:
        target: Finden in der Orangerie Konzerte statt?
        english: Are there concerts in the orangery?
        responses:
          - target: Ja, an manchen Abenden.
            meaning: Yes, on some evenings.
          - target: Ja, die Karten gibt es aber beim Veranstalter.
            meaning: Yes, but you get tickets from the organiser.
      luise:
        isSmallTalk: true
        target: Wo liegt Königin Luise begraben?
        english: Where is Queen Luise buried?
        responses:
          - target: Im Mausoleum im Garten.
            meaning: In the mausoleum in the garden.
          - target: Am Ende der Tannenallee.
            meaning: At the end of the fir avenue.
  kadewe:
    name: KaDeWe
    localName: Kaufhaus des Westens
    kind: Department Store
    scenario: shopping
    position: [52.5016, 13.341]
    note: >-
      The sixth floor of this department store is a vast food hall with small counters to eat at. Take a stool where one is free and pay at
      that counter.
    phrases:
      food-hall:
        target: Welcher Aufzug fährt in die Feinkostetage?
        english: Which lift goes to the food hall?
        responses:
          - target: Jeder, drücken Sie die Sechs.
            meaning: Any of them; press six.
          - target: Der gläserne in der Mitte.
            meaning: The glass one in the middle.
      oysters:
        target: Sechs Austern hier an der Bar, bitte.
        english: Six oysters here at the bar, please.
        responses:
          - target: Sylter oder französische?
            meaning: From Sylt or French?
          - target: Ein Glas Champagner dazu?
            meaning: A glass of champagne with them?
      baumkuchen:
        target: Ich suche Berliner Baumkuchen als Mitbringsel.
        english: I’m looking for Berlin layer cake as a gift.
        responses:
          - target: Vorne bei den Pralinen.
            meaning: At the front by the chocolates.
          - target: Mit heller oder dunkler Schokolade?
            meaning: With milk or dark chocolate?
      tax:
        target: Wo im Haus bekomme ich die Mehrwertsteuer zurück?
        english: Where in the store do I get the VAT back?
        responses:
          - target: Beim Kundenservice, mit Ihrem Pass.
            meaning: At customer service, with your passport.
          - target: Wohnen Sie außerhalb der Europäischen Union?
            meaning: Do you live outside the European Union?
  konnopke:
    name: Konnopke’s Imbiss
    kind: Snack Bar
    scenario: restaurant
    position: [52.5405, 13.4122]
    matchRadiusM: 40
    note: >-
      This family kiosk under the elevated railway has sold currywurst since East German days. Know your order before you reach the hatch;
      brisk service is not meant rudely.
    phrases:
      currywurst:
        target: Eine Currywurst ohne Darm mit Pommes.
        english: A skinless currywurst with chips.
        responses:
          - target: Rot-weiß?
            meaning: Ketchup and mayonnaise?
          - target: Gleich essen oder einpacken?
            meaning: Eating now or wrapped?
      heat:
        target: Welche Schärfe empfehlen Sie für den Anfang?
        english: Which heat level do you suggest to start with?
        responses:
          - target: Nehmen Sie die mildeste.
            meaning: Take the mildest.
          - target: Die zweite, die tut nicht weh.
            meaning: The second; it doesn’t hurt.
      ketchup:
        target: Gibt es Ihren Ketchup auch zu kaufen?
        english: Can I buy your ketchup?
        responses:
          - target: Ja, für zu Hause.
            meaning: Yes, to take home.
          - target: Ja, nur das Rezept nicht.
            meaning: Yes, just not the recipe.
      bulette:
        target: Eine Bulette mit Schrippe, bitte.
        english: A meat patty with a roll, please.
        responses:
          - target: Senf dazu?
            meaning: Mustard with it?
          - target: Buletten sind alle.
            meaning: We’re out of patties.
  curry-36:
    name: Curry 36
    kind: Snack Bar
    scenario: restaurant
    position: [52.4934, 13.3879]
    matchRadiusM: 30
    note: >-
      The queue at this Kreuzberg stand moves fast, and everyone eats standing. You will be asked whether you want the sausage with or
      without skin.
    phrases:
      double:
        target: Zweimal Curry mit Pommes rot-weiß.
        english: Two currywursts with chips, ketchup and mayonnaise.
        responses:
          - target: Auf einen Teller?
            meaning: On one plate?
          - target: Mit scharfen Zwiebeln?
            meaning: With hot onions?
      skin:
        target: Was ist besser, mit oder ohne Darm?
        english: Which is better, with or without skin?
        responses:
          - target: Mit ist knackiger.
            meaning: With has more snap.
          - target: Nimm von jeder eine.
            meaning: Have one of each.
      powder:
        target: Bitte extra viel Currypulver drauf.
        english: Lots of extra curry powder on it, please.
        responses:
          - target: So genug?
            meaning: Is that enough?
          - target: Auch Chili?
            meaning: Chilli too?
      queue:
        target: Ist das die Schlange für Currywurst oder für Döner?
        english: Is this the queue for currywurst or kebabs?
        responses:
          - target: Hier ist Currywurst.
            meaning: This is currywurst.
          - target: Döner ist die lange da drüben.
            meaning: Kebabs are the long one over there.
  prater:
    name: Prater Garten
    localName: Pratergarten
    scenario: beer_garden
    position: [52.5401, 13.4097]
    note: >-
      Berlin’s oldest beer garden hides behind a gateway on Kastanienallee. Nobody takes orders at the garden benches, so queue at the
      hatches and ask for “ein Prater Pils”. For table service, or in winter, go to the “Gaststätte” alongside.
    phrases:
      pils:
        target: Ein großes Prater Pils, bitte.
        english: A large Prater pilsner, please.
        responses:
          - target: Mit Pfand macht das sieben.
            meaning: That’s seven with the deposit.
          - target: Das Schwarzbier auch mal probieren?
            meaning: Want to try the black beer too?
      weisse:
        target: Haben Sie Berliner Weiße mit Schuss?
        english: Do you have Berlin sour wheat beer with syrup?
        responses:
          - target: Rot oder grün?
            meaning: Raspberry or woodruff?
          - target: Ja, pur ist sie sehr sauer.
            meaning: Yes; it’s very sour on its own.
      gherkin:
        target: Eine Spreewaldgurke zur Bratwurst, bitte.
        english: A Spreewald gherkin with the sausage, please.
        responses:
          - target: Essen gibt es an der anderen Bude.
            meaning: Food is at the other hut.
          - target: Eine große aus dem Fass?
            meaning: A big one from the barrel?
      meatballs:
        target: Gibt es drinnen Königsberger Klopse?
        english: Do they serve meatballs in caper sauce inside?
        responses:
          - target: Ja, in der Gaststätte.
            meaning: Yes, in the restaurant.
          - target: Die macht erst abends auf.
            meaning: It only opens in the evening.
  markthalle-neun:
    name: Markthalle Neun
    englishName: Market Hall Nine
    scenario: market
    position: [52.5022, 13.4317]
    matchRadiusM: 60
    note: >-
      This nineteenth-century Kreuzberg hall mixes small producers with street food, and the traders change by day. Pay stall by stall, and
      ask “Darf ich probieren?” before taking a taste. On crowded evenings, eat and then free your place at the shared tables.
    phrases:
      thursday:
        target: Ist diesen Donnerstag Streetfood-Abend?
        english: Is there a street-food evening this Thursday?
        responses:
          - target: Ja, ab fünf wird es voll.
            meaning: Yes, it fills up from five.
          - target: Diese Woche fällt er aus.
            meaning: It’s off this week.
      beer:
        target: Wo gibt es das Bier von Heidenpeters?
        english: Where can I get Heidenpeters beer?
        responses:
          - target: Hinten in der Ecke.
            meaning: In the far corner.
          - target: Der Stand öffnet später.
            meaning: That stall opens later.
      butcher:
        target: Kann man dem Metzger beim Wursten zusehen?
        english: Can you watch the butcher making sausages?
        responses:
          - target: Ja, durch die Scheibe.
            meaning: Yes, through the glass.
          - target: Für heute ist er schon fertig.
            meaning: He’s finished for today.
      brandenburg:
        target: Welche Stände haben Gemüse aus Brandenburg?
        english: Which stalls have vegetables from Brandenburg?
        responses:
          - target: Die im Mittelgang.
            meaning: The ones in the centre aisle.
          - target: Die meisten Bauern kommen samstags.
            meaning: Most farmers come on Saturdays.
  adlon:
    name: Hotel Adlon Kempinski
    scenario: hotel
    position: [52.5158, 13.3801]
    matchRadiusM: 60
    note: >-
      The rebuilt grand hotel faces the Brandenburg Gate and often hosts state guests. Greet the doorman, and book ahead for tea in the
      lobby.
    phrases:
      view:
        target: Haben Sie ein Zimmer mit Blick aufs Brandenburger Tor?
        english: Do you have a room facing the Brandenburg Gate?
        responses:
          - target: Ja, als Suite.
            meaning: Yes, as a suite.
          - target: Die sind leider alle belegt.
            meaning: Those are all taken, I’m afraid.
      tea:
        target: Wir würden gern am Elefantenbrunnen Tee trinken.
        english: We’d like to have tea by the elephant fountain.
        responses:
          - target: Sehr gern, folgen Sie mir.
            meaning: With pleasure; follow me.
          - target: Ohne Reservierung dauert es etwas.
            meaning: Without a booking there’s a wait.
      kebab:
        isSmallTalk: true
        target: Servieren Sie wirklich Döner mit Trüffel?
        english: Do you really serve a kebab with truffle?
        responses:
          - target: Ja, mit Kalbfleisch.
            meaning: Yes, with veal.
          - target: Ich bringe Ihnen die aktuelle Karte.
            meaning: I’ll bring you the current menu.
      original:
        isSmallTalk: true
        target: Ist das noch das ursprüngliche Gebäude am Pariser Platz?
        english: Is this still the original building on Pariser Platz?
        responses:
          - target: Nein, das alte brannte aus.
            meaning: No, the old one burnt out.
          - target: Es wurde nach der Wende neu gebaut.
            meaning: It was rebuilt after reunification.
  hauptbahnhof:
    name: Berlin Hauptbahnhof
    englishName: Berlin Central Station
    scenario: train_station
    position: [52.5251, 13.3694]
    matchRadiusM: 220
    note: >-
      Trains cross on two levels, with platforms 1 to 8 deep underground and 11 to 16 at the top. Allow ten minutes to change, as the lifts
      are slow.
    phrases:
      level:
        target: Fährt mein Zug oben oder im Tiefbahnhof?
        english: Does my train leave from the top or the low level?
        responses:
          - target: Gleis eins bis acht ist unten.
            meaning: Platforms one to eight are down below.
          - target: Ganz oben, unter dem Glasdach.
            meaning: Right at the top, under the glass roof.
      airport:
        target: Wo fährt der Flughafenexpress ab?
        english: Where does the airport express leave from?
        responses:
          - target: Heute ganz unten.
            meaning: Right at the bottom today.
          - target: Er fällt aus, nehmen Sie die S-Bahn.
            meaning: It’s cancelled; take the S-Bahn.
      reichstag:
        target: Welcher Ausgang führt zum Regierungsviertel?
        english: Which exit leads to the government quarter?
        responses:
          - target: Der zum Washingtonplatz.
            meaning: The Washingtonplatz one.
          - target: Zur Spree raus und über die Brücke.
            meaning: Out towards the Spree and over the bridge.
      potsdam:
        target: Brauche ich nach Potsdam die Zone C?
        english: Do I need zone C for Potsdam?
        responses:
          - target: Ja, Sie brauchen alle drei Zonen.
            meaning: Yes, you need all three zones.
          - target: Ein Anschlussticket reicht.
            meaning: An extension ticket is enough.
  airport:
    name: Flughafen Berlin Brandenburg
    englishName: Berlin Brandenburg Airport
    scenario: airport
    position: [52.364, 13.509]
    matchRadiusM: 1500
    note: >-
      The railway station is directly below Terminal 1, and Terminal 2 is a short walk away. Ask for “Berlin ABC”, as the ordinary AB city
      ticket does not reach this far. Stamp a paper ticket before boarding if it says “Bitte entwerten”.
    phrases:
      zone:
        target: Gilt mein Berliner Stadtticket bis hierher?
        english: Is my Berlin city ticket valid this far?
        responses:
          - target: Nein, der Flughafen liegt in Zone C.
            meaning: No, the airport is in zone C.
          - target: Nur wenn es für alle drei Zonen gilt.
            meaning: Only if it covers all three zones.
      terminal-two:
        target: Kommt man zu Fuß zu Terminal zwei?
        english: Can you walk to Terminal 2?
        responses:
          - target: Ja, draußen links, fünf Minuten.
            meaning: Yes, outside on the left, five minutes.
          - target: Ja, ein Bus fährt da nicht.
            meaning: Yes; there’s no bus to it.
      slot:
        target: Ich habe ein Zeitfenster für die Kontrolle gebucht.
        english: I’ve booked a time slot for security.
        responses:
          - target: Dann nehmen Sie bitte den separaten Zugang dort.
            meaning: Then use the separate entrance there.
          - target: Das ist leider schon abgelaufen.
            meaning: It’s already expired, I’m afraid.
      alex:
        target: Welcher Zug fährt direkt zum Alexanderplatz?
        english: Which train goes straight to Alexanderplatz?
        responses:
          - target: Die S neun, die hält aber überall.
            meaning: The S9, but it stops everywhere.
          - target: Schneller geht es mit Umsteigen.
            meaning: It’s quicker if you change.
