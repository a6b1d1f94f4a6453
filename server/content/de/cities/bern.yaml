name: Bern
countryCode: CH
position: [46.948, 7.4474]
radiusKm: 10
venues:
  zytglogge:
    name: Zytglogge
    englishName: Bern Clock Tower
    kind: Tower
    scenario: outdoor_sight
    position: [46.948, 7.4478]
    matchRadiusM: 35
    note: >-
      In Bern the greeting is “Grüessech”. The clock’s figures perform on the east side just before the hour; watch out for buses as you
      look up.
    phrases:
      works:
        target: Kann man das Uhrwerk von innen sehen?
        english: Can you see the clockwork from inside?
        responses:
          - target: Ja, mit einer Führung.
            meaning: Yes, on a tour.
          - target: Nur mit Anmeldung.
            meaning: Only if you book.
      figures:
        target: Wann kräht der Hahn am Zytglogge?
        english: When does the cock crow on the clock tower?
        responses:
          - target: Etwa vier Minuten vor der vollen Stunde.
            meaning: About four minutes before the hour.
          - target: Gleich, bleiben Sie auf dieser Seite.
            meaning: Any moment; stay on this side.
      ogre:
        target: Wo ist der Kindlifresserbrunnen?
        english: Where’s the fountain with the child-eating ogre?
        responses:
          - target: Um die Ecke, am Kornhausplatz.
            meaning: Round the corner, on Kornhausplatz.
          - target: Keine hundert Meter von hier.
            meaning: Under a hundred metres from here.
      wound:
        isSmallTalk: true
        target: Wird die Uhr noch von Hand aufgezogen?
        english: Is the clock still wound by hand?
        responses:
          - target: Ja, jeden Tag.
            meaning: Yes, every day.
          - target: Ja, dafür kommt extra jemand.
            meaning: Yes, someone comes specially.
  muenster:
    name: Berner Münster
    englishName: Bern Minster
    kind: Cathedral
    scenario: place_of_worship
    position: [46.9472, 7.4514]
    matchRadiusM: 60
    note: >-
      Switzerland’s tallest church tower rises over a portal carved with the Last Judgement. Ask at the desk inside for “ein Billett für den
      Turm”, and mention if you are alone, as that can affect the climb. Picnics belong on the terrace outside, the “Pläfe” to locals.
    phrases:
      alone:
        target: Darf man allein auf den Münsterturm?
        english: Can you go up the tower alone?
        responses:
          - target: Nein, man muss mindestens zu zweit sein.
            meaning: No, there must be at least two of you.
          - target: Nein, warten Sie bitte auf die nächsten Besucher.
            meaning: No, please wait for the next visitors.
      bell:
        target: Kommt man an der größten Glocke vorbei?
        english: Do you pass the biggest bell?
        responses:
          - target: Ja, beim Abstieg.
            meaning: Yes, on the way down.
          - target: Ja, sie wiegt fast zehn Tonnen.
            meaning: Yes, it weighs nearly ten tonnes.
      lift:
        target: Wo ist der Lift hinunter in die Matte?
        english: Where’s the lift down to the Matte district?
        responses:
          - target: An der Ecke der Plattform.
            meaning: At the corner of the terrace.
          - target: Draußen, wir nennen ihn Senkeltram.
            meaning: Outside; we call it the vertical tram.
      portal:
        isSmallTalk: true
        target: Auf welcher Seite des Portals ist die Hölle?
        english: Which side of the portal is hell?
        responses:
          - target: Rechts, bei den Flammen.
            meaning: On the right, by the flames.
          - target: Dort, wo mehr los ist.
            meaning: Where there’s more going on.
  bundeshaus:
    name: Bundeshaus
    englishName: Federal Palace
    kind: Parliament
    scenario: attraction
    position: [46.9466, 7.4442]
    matchRadiusM: 80
    note: >-
      Tours of parliament run when it is not sitting and must be booked. Bring a passport; the visitors’ entrance is on the terrace side.
    phrases:
      entrance:
        target: Ist der Besuchereingang auf der Bundesterrasse?
        english: Is the visitors’ entrance on the terrace?
        responses:
          - target: Ja, hinten herum.
            meaning: Yes, round the back.
          - target: Ja, vorne dürfen nur Ratsmitglieder hinein.
            meaning: Yes, only members may use the front.
      session:
        target: Darf man während der Session auf die Tribüne?
        english: Can you sit in the gallery during a session?
        responses:
          - target: Ja, mit Ausweis.
            meaning: Yes, with ID.
          - target: Ja, heute muss man aber warten.
            meaning: Yes, but there’s a wait today.
      three:
        isSmallTalk: true
        target: Wer sind die drei Männer aus Stein?
        english: Who are the three stone men?
        responses:
          - target: Die drei Eidgenossen.
            meaning: The three Confederates.
          - target: Die Gründer der Schweiz bei ihrem Schwur.
            meaning: Switzerland’s founders taking their oath.
      jets:
        isSmallTalk: true
        target: Steht jede Fontäne für einen Kanton?
        english: Does each water jet stand for a canton?
        responses:
          - target: Ja, es sind sechsundzwanzig.
            meaning: Yes, there are twenty-six.
          - target: Ja, aber an Markttagen sind sie abgestellt.
            meaning: Yes, but they’re off on market days.
  baerenpark:
    name: BärenPark
    englishName: Bear Park
    kind: Park
    scenario: outdoor_sight
    position: [46.948, 7.4597]
    matchRadiusM: 100
    note: >-
      Bern’s bears live on a riverside slope beside the old pit, and people still give directions to the “Bärengraben”. Watch from the
      public paths without a ticket, but never feed them or sit children on the wall. In winter they are usually asleep.
    phrases:
      where:
        target: Von wo sieht man die Bären am besten?
        english: Where’s the best view of the bears?
        responses:
          - target: Von der Brücke.
            meaning: From the bridge.
          - target: Unten vom Uferweg.
            meaning: From the riverside path below.
      awake:
        target: Halten die Bären noch Winterruhe?
        english: Are the bears still hibernating?
        responses:
          - target: Ja, bis etwa März.
            meaning: Yes, until about March.
          - target: Nein, einer ist gerade im Wasser.
            meaning: No, one’s in the water now.
      roses:
        target: Geht dieser Weg hinauf zum Rosengarten?
        english: Does this path go up to the Rose Garden?
        responses:
          - target: Ja, kurz und steil.
            meaning: Yes, it’s short and steep.
          - target: Ja, oder Sie nehmen den Bus.
            meaning: Yes, or you can take the bus.
      pit:
        isSmallTalk: true
        target: Wird der alte Graben noch benutzt?
        english: Is the old pit still used?
        responses:
          - target: Ja, ein Tunnel führt hinein.
            meaning: Yes, a tunnel leads into it.
          - target: Manchmal, die Bären können selbst wählen.
            meaning: Sometimes; the bears can choose.
  einsteinhaus:
    name: Einsteinhaus
    englishName: Einstein House
    scenario: museum
    position: [46.9477, 7.45]
    matchRadiusM: 25
    note: >-
      Einstein rented this small Kramgasse flat while working at the patent office. Take the narrow stairs up from the arcade, and let
      people down first; you may have to wait if it is full. Ask for the “Einsteinhaus”, as the Einstein Museum is across the river.
    phrases:
      room-upstairs:
        target: Wir sind zu zweit. Können wir schon in die Wohnung?
        english: There are two of us. Can we go into the flat yet?
        responses:
          - target: Ja, kommen Sie nur herauf.
            meaning: Yes, come on up.
          - target: Erst wenn die Gruppe draußen ist.
            meaning: Not until the group has left.
      mileva:
        target: Erfährt man etwas über seine Frau Mileva?
        english: Is there anything about his wife Mileva?
        responses:
          - target: Ja, auf den Tafeln.
            meaning: Yes, on the panels.
          - target: Ja, im Film einen Stock höher.
            meaning: Yes, in the film one floor up.
      museum:
        target: Ist das große Einstein-Museum woanders?
        english: Is the big Einstein Museum somewhere else?
        responses:
          - target: Ja, am Helvetiaplatz.
            meaning: Yes, on Helvetiaplatz.
          - target: Ja, aber fragen Sie vorher, ob es offen ist.
            meaning: Yes, but check first that it’s open.
      theory:
        isSmallTalk: true
        target: Entstand hier die Relativitätstheorie?
        english: Was the theory of relativity born here?
        responses:
          - target: Ja, die spezielle.
            meaning: Yes, the special one.
          - target: Ja, neben seiner Arbeit im Amt.
            meaning: Yes, alongside his office job.
      furniture:
        isSmallTalk: true
        target: Gehörten die Möbel Einstein?
        english: Did the furniture belong to Einstein?
        responses:
          - target: Das meiste stammt nur aus derselben Zeit.
            meaning: Most is just of the period.
          - target: Nein, er zog oft um.
            meaning: No, he moved often.
  zentrum-paul-klee:
    name: Zentrum Paul Klee
    englishName: Paul Klee Centre
    scenario: museum
    position: [46.949, 7.4742]
    matchRadiusM: 120
    note: >-
      Renzo Piano’s three steel waves hold Klee’s fragile works, shown only in rotation. Name any picture you came for at the desk, saying
      Klee as “clay”, and keep your flash off. Families should ask for “Creaviva”, the children’s studio.
    phrases:
      studio:
        target: Können Kinder im Atelier mitmalen?
        english: Can children join in painting in the studio?
        responses:
          - target: Ja, der nächste Kurs ist um zwei.
            meaning: Yes, the next class is at two.
          - target: Ja, die Kleinen mit Begleitung.
            meaning: Yes, little ones with an adult.
      parnassum:
        target: Hängt das Bild Ad Parnassum hier?
        english: Is the painting Ad Parnassum here?
        responses:
          - target: Nein, das ist im Kunstmuseum.
            meaning: No, that’s at the Kunstmuseum.
          - target: Nur bei Sonderausstellungen.
            meaning: Only for special exhibitions.
      puppets:
        target: Sind Klees Handpuppen ausgestellt?
        english: Are Klee’s hand puppets on show?
        responses:
          - target: Ein paar davon, unten.
            meaning: A few of them, downstairs.
          - target: Zurzeit ruhen sie im Depot.
            meaning: They’re resting in storage at present.
      grave:
        isSmallTalk: true
        target: Liegt Paul Klee hier in der Nähe begraben?
        english: Is Paul Klee buried near here?
        responses:
          - target: Ja, auf dem Friedhof nebenan.
            meaning: Yes, in the cemetery next door.
          - target: Ja, fünf Minuten hinter dem Haus.
            meaning: Yes, five minutes behind the building.
  kornhauskeller:
    name: Kornhauskeller
    scenario: restaurant
    position: [46.949, 7.4473]
    matchRadiusM: 35
    note: >-
      A staircase descends into the painted vaults of the old granary. Wait at the bottom to be seated for a meal, and order the “Berner
      Platte” only if you are very hungry. To see the room over a drink, say “Nur etwas trinken” and go to the gallery bar.
    phrases:
      platter:
        target: Was liegt alles auf der Berner Platte?
        english: What’s on the Bernese platter?
        responses:
          - target: Speck, Wurst und Zunge, mit Kraut.
            meaning: Bacon, sausage and tongue, with sauerkraut.
          - target: Sehr viel Fleisch und Bohnen.
            meaning: A great deal of meat, and beans.
      gallery:
        target: Können wir auf der Galerie nur einen Apéro nehmen?
        english: Can we just have an aperitif in the gallery?
        responses:
          - target: Gern, ohne Reservation.
            meaning: Certainly, no booking needed.
          - target: Die Bar öffnet um fünf.
            meaning: The bar opens at five.
      meringue:
        target: Eine Emmentaler Meringue mit Rahm, bitte.
        english: An Emmental meringue with cream, please.
        responses:
          - target: Mit Glace?
            meaning: With ice cream?
          - target: Die reicht für zwei.
            meaning: It’s enough for two.
      barrel:
        isSmallTalk: true
        target: Ist im goldenen Fass noch Wein?
        english: Is there still wine in the golden barrel?
        responses:
          - target: Nein, das ist leer.
            meaning: No, it’s empty.
          - target: Früher war der ganze Keller voll.
            meaning: The whole cellar used to be full.
  altes-tramdepot:
    name: Altes Tramdepot
    kind: Brewery
    scenario: restaurant
    position: [46.9476, 7.4602]
    matchRadiusM: 35
    note: >-
      This former tram shed beside the bears brews its own beer. Order “ein Tram-Helles” for the pale one, or ask what the seasonal brew is.
      Mention the terrace as you arrive, since everyone is after its view of the old town.
    phrases:
      beer:
        target: Ein Tram-Märzen, bitte.
        english: A house amber lager, please.
        responses:
          - target: Drei oder fünf Dezi?
            meaning: Three or five decilitres?
          - target: Das ist aus. Darf es ein Helles sein?
            meaning: That’s run out. Would you like a pale one?
      roesti:
        target: Was kommt auf die Berner Rösti?
        english: What goes on the Bernese rösti?
        responses:
          - target: Speck und Zwiebeln.
            meaning: Bacon and onions.
          - target: Auf Wunsch auch ein Spiegelei.
            meaning: A fried egg too, if you like.
      terrace:
        target: Sieht man von der Terrasse aus die Bären?
        english: Can you see the bears from the terrace?
        responses:
          - target: Vom Rand aus, mit Glück.
            meaning: From the edge, with luck.
          - target: Eher die Altstadt.
            meaning: More the old town.
      trams:
        isSmallTalk: true
        target: Standen in dieser Halle früher Trams?
        english: Were trams once kept in this hall?
        responses:
          - target: Ja, die fuhren mit Druckluft.
            meaning: Yes, they ran on compressed air.
          - target: Ja, hier war Endstation.
            meaning: Yes, this was the terminus.
  marzili:
    name: Freibad Marzili
    englishName: Marzili Lido
    kind: Lido
    scenario: outdoor_sight
    position: [46.9425, 7.4442]
    matchRadiusM: 170
    note: >-
      Bernese swimmers walk upstream and float back to this lido below parliament. The Aare is fast, cold and for strong swimmers only, so
      ask the “Badmeister”, the lifeguard, about conditions. Look at the marked exits on foot first, and never pass the last one, as a weir
      follows.
    phrases:
      exit:
        target: Wo ist der letzte Ausstieg vor dem Wehr?
        english: Where’s the last exit before the weir?
        responses:
          - target: Beim Schild, unbedingt vorher raus.
            meaning: At the sign; be sure to get out before it.
          - target: Da vorne, schauen Sie ihn sich erst vom Ufer aus an.
            meaning: Up ahead; look at it from the bank first.
      first:
        target: Ich war noch nie im Fluss. Ist das gefährlich?
        english: I’ve never been in the river. Is it dangerous?
        responses:
          - target: Ja, wenn man nicht sehr gut schwimmt.
            meaning: Yes, unless you swim very well.
          - target: Bleiben Sie heute lieber im Becken.
            meaning: Better stay in the pool today.
      temperature:
        target: Wie warm ist die Aare heute?
        english: How warm is the Aare today?
        responses:
          - target: Achtzehn Grad.
            meaning: Eighteen degrees.
          - target: Kalt, und sie führt viel Wasser.
            meaning: Cold, and it’s running high.
      funicular:
        target: Wo fährt das Bähnli hinauf zum Bundeshaus?
        english: Where’s the little funicular up to parliament?
        responses:
          - target: Zwei Minuten von hier.
            meaning: Two minutes from here.
          - target: Dort drüben, es fährt ständig.
            meaning: Over there; it runs constantly.
  gurten:
    name: Gurten
    kind: Viewpoint
    scenario: outdoor_sight
    position: [46.9195, 7.443]
    matchRadiusM: 450
    note: >-
      A funicular from Wabern climbs Bern’s car-free local hill, the “Güsche” in dialect. Check whether your hotel’s Bern Ticket covers the
      ride before paying, and say “retour” for a return. Walk down by the footpaths, never the mountain bike trail.
    phrases:
      ticket:
        target: Gilt das Bern Ticket auch für die Gurtenbahn?
        english: Is the Bern Ticket valid on the Gurten funicular too?
        responses:
          - target: Ja, einfach vorzeigen.
            meaning: Yes, just show it.
          - target: Ja, außer am Festival.
            meaning: Yes, except during the festival.
      train:
        target: Fährt die kleine Dampfbahn für Kinder?
        english: Is the children’s little steam train running?
        responses:
          - target: Ja, beim Spielpark.
            meaning: Yes, by the play park.
          - target: Nur bei trockenem Wetter.
            meaning: Only in dry weather.
      sledge:
        target: Kann man bis zur Mittelstation schlitteln?
        english: Can you sledge down to the middle station?
        responses:
          - target: Ja, es hat genug Schnee.
            meaning: Yes, there’s enough snow.
          - target: Nein, es hat zu wenig Schnee.
            meaning: No, there’s too little snow.
      eiger:
        isSmallTalk: true
        target: Welcher Gipfel ist der Eiger?
        english: Which peak is the Eiger?
        responses:
          - target: Der linke von den dreien.
            meaning: The left of the three.
          - target: Der steckt heute in den Wolken.
            meaning: It’s in the clouds today.
  bellevue-palace:
    name: Bellevue Palace
    scenario: hotel
    position: [46.9467, 7.4467]
    matchRadiusM: 45
    note: >-
      The government’s official guest house stands next to parliament, and security tightens for state visits. Tell the doorman whether you
      have come for the bar or the terrace, and dress smartly. If you spot a minister, do as the Swiss do and leave them in peace.
    phrases:
      ticket:
        target: Bekomme ich das Bern Ticket bei Ihnen?
        english: Do I get the Bern transport ticket from you?
        responses:
          - target: Ja, für den ganzen Aufenthalt.
            meaning: Yes, for your whole stay.
          - target: Der Code kam per Mail.
            meaning: The code came by email.
      alps:
        target: Hat das Zimmer Blick auf Aare und Alpen?
        english: Does the room look over the Aare and the Alps?
        responses:
          - target: Ja, es liegt nach Süden.
            meaning: Yes, it faces south.
          - target: Nein, aber ich kann Ihnen ein anderes geben.
            meaning: No, but I can give you another.
      state:
        isSmallTalk: true
        target: Ist gerade ein Staatsgast im Haus?
        english: Is a state guest staying at the moment?
        responses:
          - target: Dazu darf ich nichts sagen.
            meaning: I’m not allowed to say.
          - target: Ja, bitte nehmen Sie den Seiteneingang.
            meaning: Yes, please use the side entrance.
      spies:
        isSmallTalk: true
        target: Trafen sich in der Bar wirklich Spione?
        english: Did spies really meet in the bar?
        responses:
          - target: Im Krieg, ja.
            meaning: During the war, yes.
          - target: Heute eher Politiker.
            meaning: These days it’s more politicians.
  bahnhof:
    name: Bahnhof Bern
    localName: Bern
    englishName: Bern Station
    scenario: train_station
    position: [46.949, 7.4391]
    matchRadiusM: 200
    note: >-
      Reach the platforms by the busy underpass or by the “Welle”, the wave-roofed bridge at the west end. Oberland trains often divide at
      Spiez, so read the display on your own carriage. Buy your “Billett” before you get on.
    phrases:
      grindelwald:
        target: Wo steige ich nach Grindelwald um?
        english: Where do I change for Grindelwald?
        responses:
          - target: In Interlaken Ost.
            meaning: At Interlaken Ost.
          - target: In Interlaken, steigen Sie dort hinten ein.
            meaning: At Interlaken; get in the rear portion there.
      zermatt:
        target: Geht es nach Zermatt über Visp?
        english: Is it via Visp for Zermatt?
        responses:
          - target: Ja, die Fahrt dauert gut zwei Stunden.
            meaning: Yes, the journey takes a good two hours.
          - target: Ja, der Anschluss wartet dort.
            meaning: Yes, the connection waits there.
      wave:
        target: Komme ich über die Welle auf mein Perron?
        english: Can I reach my platform via the Wave bridge?
        responses:
          - target: Ja, am hinteren Ende.
            meaning: Yes, at the far end.
          - target: Nehmen Sie besser die Unterführung.
            meaning: Better take the underpass.
      emmental:
        target: Wie komme ich zur Käserei im Emmental?
        english: How do I get to the dairy in the Emmental?
        responses:
          - target: Mit Zug und Bus nach Affoltern.
            meaning: By train and bus to Affoltern.
          - target: Ich drucke Ihnen die Verbindung aus.
            meaning: I’ll print the connection for you.
