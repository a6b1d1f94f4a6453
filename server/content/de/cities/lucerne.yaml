name: Lucerne
localName: Luzern
countryCode: CH
position: [47.0505, 8.3059]
radiusKm: 14
venues:
  kapellbruecke:
    name: Kapellbrücke
    englishName: Chapel Bridge
    kind: Bridge
    scenario: outdoor_sight
    position: [47.0516, 8.3075]
    matchRadiusM: 90
    note: >-
      The covered wooden bridge is a public footpath, so leave room for people to pass. Smoking is forbidden; much of it burned in 1993.
    phrases:
      tower:
        target: Kann man in den Wasserturm hinein?
        english: Can you go inside the Water Tower?
        responses:
          - target: Nur mit einer Sonderführung.
            meaning: Only on a special tour.
          - target: Nein, den nutzt ein Verein.
            meaning: No, a club uses it.
      other:
        target: Wo ist die andere Holzbrücke mit dem Totentanz?
        english: Where’s the other wooden bridge, with the Dance of Death?
        responses:
          - target: Fünf Minuten die Reuss hinunter.
            meaning: Five minutes down the Reuss.
          - target: Die Spreuerbrücke? Hinter dem Wehr.
            meaning: The Spreuer Bridge? Beyond the weir.
      fire:
        isSmallTalk: true
        target: Warum sind manche Bilder ganz schwarz?
        english: Why are some of the paintings completely black?
        responses:
          - target: Die sind beim Brand verkohlt.
            meaning: They were charred in the fire.
          - target: Vom Brand, man hat sie zur Erinnerung hängen lassen.
            meaning: From the fire; they were left up as a reminder.
      carnival:
        isSmallTalk: true
        target: Hängen zur Fasnacht andere Bilder?
        english: Are different pictures hung for Carnival?
        responses:
          - target: Ja, um die alten zu schützen.
            meaning: Yes, to protect the old ones.
          - target: Ja, für ein paar Wochen.
            meaning: Yes, for a few weeks.
  loewendenkmal:
    name: Löwendenkmal
    englishName: Lion Monument
    kind: Monument
    scenario: outdoor_sight
    position: [47.0584, 8.3109]
    matchRadiusM: 45
    note: >-
      The dying lion, carved into a cliff above a pond, needs no ticket; ask for the “Löwendenkmal”. It mourns Swiss Guards killed in Paris
      in 1792, so keep voices low and stay out of the water. Come early, or wait for a coach party to leave the rail.
    phrases:
      step-free-path:
        target: Kommt man mit dem Kinderwagen bis zum Löwen?
        english: Can you get to the lion with a pushchair?
        responses:
          - target: Ja, der Weg geht bis an den Teich.
            meaning: Yes, the path goes right to the pond.
          - target: Schon, aber lassen Sie erst die Gruppe durch.
            meaning: You can, but let the group through first.
      memory:
        isSmallTalk: true
        target: An wen erinnert der sterbende Löwe?
        english: Who does the dying lion commemorate?
        responses:
          - target: An Schweizer Gardisten in Paris.
            meaning: Swiss Guards in Paris.
          - target: An Soldaten, die für den König fielen.
            meaning: Soldiers who died for the king.
      latin:
        isSmallTalk: true
        target: Was bedeutet die lateinische Inschrift?
        english: What does the Latin inscription mean?
        responses:
          - target: Der Treue und Tapferkeit der Schweizer.
            meaning: To the loyalty and bravery of the Swiss.
          - target: Sie ehrt die Treue der Gardisten.
            meaning: It honours the guards’ loyalty.
      pig:
        isSmallTalk: true
        target: Hat die Nische die Form eines Schweins?
        english: Is the niche shaped like a pig?
        responses:
          - target: Das behaupten viele.
            meaning: Many people say so.
          - target: Mit etwas Fantasie schon.
            meaning: With a little imagination, yes.
      size:
        isSmallTalk: true
        target: Wie groß ist der Löwe eigentlich?
        english: How big is the lion, actually?
        responses:
          - target: Etwa zehn Meter lang.
            meaning: About ten metres long.
          - target: Größer, als er von hier wirkt.
            meaning: Bigger than he looks from here.
  gletschergarten:
    name: Gletschergarten
    englishName: Glacier Garden
    scenario: museum
    position: [47.059, 8.3103]
    matchRadiusM: 50
    note: >-
      Ice Age potholes, a rock passage and a mirror maze share this site beside the lion. Bring a layer for the passage.
    phrases:
      maze:
        target: Ist das Spiegellabyrinth im Billett inbegriffen?
        english: Is the mirror maze included in the ticket?
        responses:
          - target: Ja, gehen Sie langsam.
            meaning: Yes, walk slowly.
          - target: Ja, halten Sie drinnen die Hände nach vorne.
            meaning: Yes; keep your hands out in front in there.
      rock:
        target: Ist es in der Felsenwelt kalt?
        english: Is it cold in the rock passage?
        responses:
          - target: Kühl und etwas feucht.
            meaning: Cool and a bit damp.
          - target: Ja, nehmen Sie die Jacke mit.
            meaning: Yes, take your jacket.
      potholes:
        isSmallTalk: true
        target: Wie sind die Gletschertöpfe entstanden?
        english: How were the glacial potholes formed?
        responses:
          - target: Durch Schmelzwasser und Sand.
            meaning: By meltwater and sand.
          - target: In der Eiszeit, unter dem Gletscher.
            meaning: In the Ice Age, under the glacier.
      palms:
        isSmallTalk: true
        target: Gab es in Luzern wirklich einmal Palmen?
        english: Were there really once palms in Lucerne?
        responses:
          - target: Ja, hier war ein Strand.
            meaning: Yes, this was a beach.
          - target: Ja, wir haben ein versteinertes Blatt.
            meaning: Yes, we have a fossilised leaf.
  verkehrshaus:
    name: Verkehrshaus der Schweiz
    englishName: Swiss Museum of Transport
    scenario: museum
    position: [47.0528, 8.3358]
    matchRadiusM: 170
    note: >-
      The transport museum can fill a day, and you can arrive by boat. The planetarium, cinema and chocolate ride cost extra, so ask for the
      “Tagespass” or say “nur Museum”. Show any Swiss rail pass before paying, and reserve show times as you arrive.
    phrases:
      pass:
        target: Ist das Planetarium im Tagespass inbegriffen?
        english: Is the planetarium included in the day pass?
        responses:
          - target: Ja, bitte einen Platz reservieren.
            meaning: Yes, please reserve a seat.
          - target: Ja, aber nicht im normalen Eintritt.
            meaning: Yes, but not in basic admission.
      crocodile:
        target: Wo steht die Krokodil-Lokomotive?
        english: Where’s the Crocodile locomotive?
        responses:
          - target: In der Halle mit den Zügen.
            meaning: In the railway hall.
          - target: Gleich nach dem Eingang.
            meaning: Just after the entrance.
      swissair:
        target: Darf man in das Swissair-Flugzeug steigen?
        english: Can you board the Swissair plane?
        responses:
          - target: Ja, draußen über die Treppe.
            meaning: Yes, outside, up the steps.
          - target: Heute ist es geschlossen.
            meaning: It’s closed today.
      chocolate:
        target: Gibt es die Schokoladentour auch auf Englisch?
        english: Is the chocolate ride available in English?
        responses:
          - target: Ja, Sie wählen die Sprache im Wagen.
            meaning: Yes, you choose the language in the car.
          - target: Ja, sie dauert zwanzig Minuten.
            meaning: Yes, it lasts twenty minutes.
  rosengart:
    name: Sammlung Rosengart
    englishName: Rosengart Collection
    scenario: museum
    position: [47.0495, 8.3072]
    matchRadiusM: 40
    note: >-
      An art dealer’s personal collection fills this small, calm former bank. Leave your bag in a locker, and ask “Darf man fotografieren?”
      before taking out a camera. Go downstairs for the Klees, which are easy to miss after the Picassos.
    phrases:
      photographs:
        target: Darf ich die Bilder von Klee ohne Blitz fotografieren?
        english: May I photograph the Klees without flash?
        responses:
          - target: Bitte nicht, es gibt aber Postkarten.
            meaning: Please don’t, but there are postcards.
          - target: Wofür brauchen Sie die Fotos?
            meaning: What do you need the photographs for?
      klee:
        target: Hängen Klees Bilder im alten Tresor?
        english: Are the Klees in the old vault?
        responses:
          - target: Ja, im Untergeschoss.
            meaning: Yes, in the basement.
          - target: Ja, über hundert Werke.
            meaning: Yes, over a hundred works.
      photos:
        target: Wo sind die Fotos aus Picassos Atelier?
        english: Where are the photos of Picasso’s studio?
        responses:
          - target: Ich zeige Ihnen den Raum.
            meaning: I’ll show you the room.
          - target: Hinter den Gemälden, den Gang entlang.
            meaning: Beyond the paintings, along the corridor.
      angela:
        isSmallTalk: true
        target: Hat Picasso Frau Rosengart selbst gezeichnet?
        english: Did Picasso draw Ms Rosengart herself?
        responses:
          - target: Ja, fünf Mal.
            meaning: Yes, five times.
          - target: Ja, sie waren befreundet.
            meaning: Yes, they were friends.
      late:
        isSmallTalk: true
        target: Zeigen Sie vor allem den späten Picasso?
        english: Do you mainly show late Picasso?
        responses:
          - target: Ja, hier im Erdgeschoss.
            meaning: Yes, here on the ground floor.
          - target: Ja, oben hängen auch Chagall und Monet.
            meaning: Yes; Chagall and Monet are upstairs too.
  museggmauer:
    name: Museggmauer
    englishName: Musegg Wall
    kind: City Wall
    scenario: outdoor_sight
    position: [47.0545, 8.304]
    matchRadiusM: 300
    note: >-
      Nine towers stand on the old wall, and several can be climbed from spring to autumn. Ask for the “Zytturm” to see the old clockwork.
      The stairs are very steep, so wait on a landing for people coming down, and leave the farm animals behind the wall unfed.
    phrases:
      towers:
        target: Welche der neun Türme sind offen?
        english: Which of the nine towers are open?
        responses:
          - target: Vier, beginnen Sie beim Schirmerturm.
            meaning: Four; start at the Schirmer tower.
          - target: Im Winter leider keiner.
            meaning: None in winter, I’m afraid.
      walk:
        target: Kann man oben auf dem Wehrgang gehen?
        english: Can you walk along the top of the wall?
        responses:
          - target: Ja, ein Stück weit.
            meaning: Yes, part of the way.
          - target: Ja, aber ohne Kinderwagen.
            meaning: Yes, but not with a pram.
      clock:
        isSmallTalk: true
        target: Warum schlägt der Zytturm zu früh?
        english: Why does the clock tower strike early?
        responses:
          - target: Die älteste Uhr der Stadt darf zuerst schlagen.
            meaning: The town’s oldest clock gets to strike first.
          - target: Das ist ein altes Vorrecht, er schlägt eine Minute vor allen anderen.
            meaning: It’s an old privilege; it strikes a minute before all the others.
      farm:
        isSmallTalk: true
        target: Wem gehören die Rinder hinter der Mauer?
        english: Whose are the cattle behind the wall?
        responses:
          - target: Dem Hof dort unten.
            meaning: The farm down there.
          - target: Einem Bauernhof, mitten in der Stadt.
            meaning: A farm, in the middle of town.
  pilatus:
    name: Pilatus Kulm
    englishName: Mount Pilatus
    kind: Viewpoint
    scenario: boat_cable_car
    position: [46.9794, 8.2552]
    matchRadiusM: 350
    note: >-
      Cable cars climb from Kriens and a seasonal cog railway from Alpnachstad. Check the last descent as soon as you arrive.
    phrases:
      cog:
        target: Fährt die Zahnradbahn nach Alpnachstad?
        english: Is the cog railway to Alpnachstad running?
        responses:
          - target: Ja, reservieren Sie einen Platz.
            meaning: Yes, reserve a seat.
          - target: Erst wieder im Mai.
            meaning: Not again until May.
      round-trip:
        target: Ist bei der Goldenen Rundfahrt das Schiff dabei?
        english: Is the boat included in the Golden Round Trip?
        responses:
          - target: Ja, und der Bus ab Kriens.
            meaning: Yes, and the bus from Kriens.
          - target: Ja, achten Sie auf das letzte Schiff.
            meaning: Yes; watch the time of the last boat.
      ibex:
        target: Wo sieht man am Pilatus Steinböcke?
        english: Where can you see ibex on Pilatus?
        responses:
          - target: Oft am Weg zum Tomlishorn.
            meaning: Often on the path to the Tomlishorn.
          - target: Am ehesten früh am Morgen.
            meaning: Most likely early in the morning.
      toboggan:
        target: Steige ich für die Rodelbahn in Fräkmüntegg aus?
        english: Do I get off at Fräkmüntegg for the toboggan run?
        responses:
          - target: Ja, dort steigen Sie sowieso um.
            meaning: Yes, you change there anyway.
          - target: Ja, aber sie läuft nur, wenn es trocken ist.
            meaning: Yes, but it only runs when it’s dry.
  kkl:
    name: KKL Luzern
    englishName: Lucerne Culture and Congress Centre
    kind: Concert Hall
    scenario: attraction
    position: [47.0504, 8.3121]
    matchRadiusM: 70
    note: >-
      A vast roof shelters both concert hall and art museum; ask for the “Kah-Kah-Ell”. The museum has its own ticket and is reached by
      lift. For a concert, hand in your coat, be seated early and hold your applause between movements.
    phrases:
      festival:
        target: Gibt es noch Karten für das Festival?
        english: Are there still tickets for the festival?
        responses:
          - target: Ein paar, auf dem obersten Balkon.
            meaning: A few, in the top balcony.
          - target: Nur an der Abendkasse.
            meaning: Only at the evening box office.
      acoustics:
        target: Hört man im weißen Saal überall gut?
        english: Is the sound good everywhere in the white hall?
        responses:
          - target: Ja, auch ganz oben.
            meaning: Yes, even at the very top.
          - target: Ja, dafür ist er berühmt.
            meaning: Yes, it’s famous for that.
      art:
        target: Welcher Lift fährt ins Kunstmuseum?
        english: Which lift goes to the art museum?
        responses:
          - target: Der auf der Seite zum Bahnhof.
            meaning: The one on the station side.
          - target: Dieser, in den vierten Stock.
            meaning: This one, to the fourth floor.
      water:
        isSmallTalk: true
        target: Warum fließt Wasser durch das Gebäude?
        english: Why does water run through the building?
        responses:
          - target: Der Architekt wollte den See ins Haus holen.
            meaning: The architect wanted to bring the lake inside.
          - target: Man durfte nicht in den See bauen, also holte man ihn herein.
            meaning: They couldn’t build into the lake, so they brought it inside.
  galliker:
    name: Wirtshaus Galliker
    scenario: restaurant
    position: [47.0508, 8.2985]
    matchRadiusM: 40
    note: >-
      One family has run this plain wood-panelled inn for generations, and regulars fill it, so book. Ask for the “Chügelipastete”,
      Lucerne’s puff pastry case of veal and mushrooms. Helpings are large, and “Kutteln” and “Kalbskopf” mean tripe and calf’s head.
    phrases:
      pastetli:
        target: Die Luzerner Chügelipastete, bitte.
        english: The Lucerne veal vol-au-vent, please.
        responses:
          - target: Mit Rosinen, ist das recht?
            meaning: With raisins; is that all right?
          - target: Gern, die dauert einen Moment.
            meaning: Certainly; it takes a little while.
      stew:
        target: Gibt es heute Ihren Eintopf mit Siedfleisch?
        english: Is your boiled beef stew on today?
        responses:
          - target: Ja, Sie haben Glück.
            meaning: Yes, you’re in luck.
          - target: Nein, erst wieder am Donnerstag.
            meaning: No, not again until Thursday.
      liver:
        target: Gibt es Kalbsleberli mit Rösti?
        english: Do you have calf’s liver with rösti?
        responses:
          - target: Ja, in Butter gebraten.
            meaning: Yes, fried in butter.
          - target: Ja, oder Kutteln, wenn Sie mögen.
            meaning: Yes, or tripe if you like.
      coffee:
        target: Was ist ein Kafi Luz?
        english: What is a Kafi Luz?
        responses:
          - target: Dünner Kaffee mit Schnaps und Zucker.
            meaning: Weak coffee with schnapps and sugar.
          - target: Kaffee mit Schnaps, so dünn, dass man durchs Glas Zeitung lesen kann.
            meaning: Coffee with schnapps, so weak that you can read the paper through the glass.
  rathaus-brauerei:
    name: Rathaus Brauerei
    kind: Brewery
    scenario: bar
    position: [47.0521, 8.3062]
    matchRadiusM: 35
    note: >-
      Beer is brewed under the town hall’s arches, facing the Chapel Bridge. Riverside tables go first, so ask for one “an der Reuss” and
      say whether you will be eating. Order “ein Rathausbier”, and do not worry that it is cloudy: it is unfiltered.
    phrases:
      house:
        target: Eine Stange vom naturtrüben Rathausbier.
        english: A small glass of the unfiltered house beer.
        responses:
          - target: Drei Dezi, gern.
            meaning: Three decilitres, certainly.
          - target: Oder gleich ein großes?
            meaning: Or a large one straight off?
      seasonal:
        target: Welches Saisonbier haben Sie gerade?
        english: Which seasonal beer is on at the moment?
        responses:
          - target: Ein dunkler Bock.
            meaning: A dark bock.
          - target: Zurzeit ein Weizen.
            meaning: A wheat beer at present.
      river:
        target: Hat es noch einen Tisch an der Reuss?
        english: Is there still a table by the river?
        responses:
          - target: Dort wird gerade einer frei.
            meaning: One’s just coming free there.
          - target: Nur unter den Bögen.
            meaning: Only under the arches.
      water:
        isSmallTalk: true
        target: Brauen Sie mit Wasser vom Pilatus?
        english: Do you brew with water from Pilatus?
        responses:
          - target: Ja, mit Quellwasser.
            meaning: Yes, spring water.
          - target: Ja, es fließt auch aus den Brunnen.
            meaning: Yes, it flows from the fountains too.
  bachmann:
    name: Confiserie Bachmann
    kind: Confectioner
    scenario: bakery
    position: [47.0533, 8.3085]
    matchRadiusM: 40
    note: >-
      The pink shop on Schwanenplatz is both bakery and chocolatier. It is busy with tour groups, so catch a server’s eye with “Grüezi”.
    phrases:
      towers:
        target: Eine Schachtel Wassertürme aus Schokolade, bitte.
        english: A box of chocolate Water Towers, please.
        responses:
          - target: Mit oder ohne Kirsch?
            meaning: With or without kirsch?
          - target: Soll ich sie einpacken?
            meaning: Shall I gift-wrap them?
      pear:
        target: Was ist in den Luzerner Birnenweggen?
        english: What’s in the Lucerne pear rolls?
        responses:
          - target: Gedörrte Birnen und Nüsse.
            meaning: Dried pears and nuts.
          - target: Eine dunkle Füllung, gut mit Butter.
            meaning: A dark filling, good with butter.
      gingerbread:
        target: Ist der Luzerner Lebkuchen weich?
        english: Is Lucerne gingerbread soft?
        responses:
          - target: Ja, eher wie ein Kuchen.
            meaning: Yes, more like a cake.
          - target: Ja, man isst ihn mit Rahm.
            meaning: Yes, it’s eaten with cream.
      wall:
        isSmallTalk: true
        target: Fließt an der Wand echte Schoggi?
        english: Is that real chocolate flowing down the wall?
        responses:
          - target: Ja, aber nur zum Anschauen.
            meaning: Yes, but only for looking at.
          - target: Ja, riechen Sie mal.
            meaning: Yes, have a sniff.
  bahnhof:
    name: Bahnhof Luzern
    localName: Luzern
    englishName: Lucerne Station
    scenario: train_station
    position: [47.0496, 8.3103]
    matchRadiusM: 170
    note: >-
      Trains, buses and lake boats meet at this terminus. Ask in the “Reisezentrum” for a “Rundreise” to Pilatus or the Rigi, and show any
      rail pass first. Boats leave from numbered piers across the forecourt, so check yours before you walk over.
    phrases:
      rigi:
        target: Ein Billett auf die Rigi, mit Schiff und Bahn.
        english: A ticket up the Rigi, by boat and railway.
        responses:
          - target: Hinauf ab Vitznau?
            meaning: Going up from Vitznau?
          - target: Zurück über Weggis oder Goldau?
            meaning: Back via Weggis or Goldau?
      interlaken:
        target: Muss ich im Zug nach Interlaken reservieren?
        english: Do I need to reserve on the Interlaken train?
        responses:
          - target: Nein, im Sommer lohnt es sich aber.
            meaning: No, but it’s worth it in summer.
          - target: Nein. Setzen Sie sich am besten nach rechts.
            meaning: No. It’s best to sit on the right.
      titlis:
        target: Von welchem Perron fährt der Zug nach Engelberg?
        english: Which platform does the Engelberg train leave from?
        responses:
          - target: Ganz außen, bei der Zentralbahn.
            meaning: At the far side, with the Zentralbahn.
          - target: Von Gleis vierzehn.
            meaning: Platform fourteen.
      steamer:
        target: Wann fährt heute ein Dampfschiff?
        english: When is there a paddle steamer today?
        responses:
          - target: Kurz nach elf.
            meaning: Just after eleven.
          - target: Heute fahren nur Motorschiffe.
            meaning: Only motor vessels are running today.
