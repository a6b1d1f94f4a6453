name: Bremen
countryCode: DE
position: [53.0758, 8.8072]
radiusKm: 12
venues:
  rathaus:
    name: Bremer Rathaus
    englishName: Bremen Town Hall
    kind: Town Hall
    scenario: museum
    position: [53.076, 8.8077]
    matchRadiusM: 35
    note: >-
      The town hall is seen by guided tour, booked through the tourist office. The Roland statue stands in front. “Moin” works all day here.
    phrases:
      gold:
        target: Darf man in die Güldenkammer?
        english: Can you go into the Golden Chamber?
        responses:
          - target: Meistens nur hineinschauen.
            meaning: Usually you can only look in.
          - target: Ja, wenn der Senat sie nicht braucht.
            meaning: Yes, if the Senate doesn’t need it.
      ships:
        target: Sieht man bei der Führung die Schiffe an der Decke?
        english: Does the tour show the ships hanging from the ceiling?
        responses:
          - target: Ja, in der Oberen Halle.
            meaning: Yes, in the Upper Hall.
          - target: Heute ist die Halle belegt.
            meaning: The hall’s in use today.
      hen:
        target: Wo ist die Gluckhenne an der Fassade?
        english: Where’s the mother hen on the façade?
        responses:
          - target: Über dem zweiten Bogen.
            meaning: Above the second arch.
          - target: Links oben, im Arm einer Frau.
            meaning: Top left, in a woman’s arms.
      roland:
        isSmallTalk: true
        target: Warum hat der Roland so spitze Knie?
        english: Why does Roland have such pointed knees?
        responses:
          - target: Die dienten angeblich als Maß für die Elle.
            meaning: They’re said to have been the measure for the ell.
          - target: Das gehört zur Rüstung.
            meaning: It’s part of his armour.
  stadtmusikanten:
    name: Bremer Stadtmusikanten
    englishName: Town Musicians of Bremen
    kind: Monument
    scenario: outdoor_sight
    position: [53.0762, 8.8074]
    matchRadiusM: 20
    note: >-
      The bronze donkey, dog, cat and cockerel stand at the town hall’s west side, and people take turns for a photograph. Hold both the
      donkey’s front legs and make a wish. Use only one hand and locals will say that one donkey is greeting another.
    phrases:
      play:
        target: Wird das Märchen irgendwo aufgeführt?
        english: Is the fairy tale performed anywhere?
        responses:
          - target: Im Sommer sonntags auf dem Domshof.
            meaning: On summer Sundays on the Domshof.
          - target: Jetzt im Winter nicht.
            meaning: Not now in winter.
      drain:
        target: Wo ist der Gully, aus dem die Tiere rufen?
        english: Where’s the drain cover that makes animal noises?
        responses:
          - target: Vor dem Parlament.
            meaning: In front of the parliament.
          - target: Drüben am Markt, werfen Sie eine Münze ein.
            meaning: Over on the square; drop a coin in.
      legs:
        isSmallTalk: true
        target: Muss man beide Beine des Esels anfassen?
        english: Do you have to hold both the donkey’s legs?
        responses:
          - target: Ja, und sich etwas wünschen.
            meaning: Yes, and make a wish.
          - target: Ja, sonst grüßt ein Esel den anderen.
            meaning: Yes, or it’s one ass greeting another.
      arrive:
        isSmallTalk: true
        target: Sind die Tiere im Märchen je in Bremen angekommen?
        english: Did the animals in the tale ever reach Bremen?
        responses:
          - target: Nein, sie blieben im Räuberhaus.
            meaning: No, they stayed in the robbers’ house.
          - target: Nie, aber das stört uns nicht.
            meaning: Never, but we don’t mind.
  dom:
    name: St. Petri Dom
    englishName: Bremen Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [53.0754, 8.809]
    matchRadiusM: 55
    note: >-
      The twin-towered cathedral is a working Lutheran church, so stay at the back during prayers. Ask for the “Bleikeller” to find its
      natural mummies, which have their own entrance and ticket. These are real people’s remains; prepare children and keep your voice low.
    phrases:
      mummies:
        target: Wo ist der Eingang zum Bleikeller?
        english: Where’s the entrance to the Lead Cellar?
        responses:
          - target: Draußen, durch den Bibelgarten.
            meaning: Outside, through the Bible garden.
          - target: Nebenan, im Winter ist er zu.
            meaning: Next door; it’s shut in winter.
      mouse:
        target: Ich finde die Dommaus nicht.
        english: I can’t find the cathedral mouse.
        responses:
          - target: Im Chor, unten am Portal.
            meaning: In the choir, at the foot of the doorway.
          - target: Sie ist winzig, ich zeige sie Ihnen.
            meaning: It’s tiny; I’ll show you.
      stone:
        target: Wo liegt der Spuckstein?
        english: Where’s the spitting stone?
        responses:
          - target: Auf dem Domshof, im Pflaster.
            meaning: On the Domshof, in the paving.
          - target: An der Nordseite, mit einem Kreuz.
            meaning: On the north side, marked with a cross.
      sweep:
        isSmallTalk: true
        target: Warum fegt der Mann die Domtreppe?
        english: Why is that man sweeping the cathedral steps?
        responses:
          - target: Er ist dreißig und nicht verheiratet.
            meaning: He’s thirty and unmarried.
          - target: Er muss fegen, bis ihn eine Frau küsst.
            meaning: He has to sweep until a woman kisses him.
  boettcherstrasse:
    name: Böttcherstraße
    kind: Historic Street
    scenario: outdoor_sight
    position: [53.0749, 8.8057]
    matchRadiusM: 60
    note: >-
      A coffee merchant rebuilt this short lane in Expressionist brick; only its museums need a ticket. Ask a shopkeeper “Wann spielt das
      Glockenspiel?”, as the porcelain bells rest in frost. Leave a way through while you listen, and ask before photographing craftspeople.
    phrases:
      carillon:
        target: Wann dreht sich der Turm mit den Seefahrern?
        english: When does the tower with the seafarers turn?
        responses:
          - target: Nachmittags zur vollen Stunde.
            meaning: On the hour in the afternoon.
          - target: Bei Frost gar nicht.
            meaning: Not at all in frost.
      paula:
        target: Wo ist das Paula-Modersohn-Becker-Museum?
        english: Where’s the Paula Modersohn-Becker museum?
        responses:
          - target: Gleich am Anfang der Gasse.
            meaning: Right at the start of the lane.
          - target: Dort, neben dem Handwerkerhof.
            meaning: There, by the craftsmen’s courtyard.
      sweets:
        target: Kann man zusehen, wie die Bonbons gemacht werden?
        english: Can you watch the sweets being made?
        responses:
          - target: Ja, im Hof durchs Fenster.
            meaning: Yes, through the window in the courtyard.
          - target: Erst wieder in einer Stunde.
            meaning: Not for another hour.
      relief:
        isSmallTalk: true
        target: Was zeigt das goldene Relief am Eingang?
        english: What does the gold relief at the entrance show?
        responses:
          - target: Den Lichtbringer, ein umstrittenes Werk.
            meaning: The Bringer of Light, a controversial work.
          - target: Eine Figur mit Schwert, aus der Nazizeit.
            meaning: A figure with a sword, from the Nazi era.
  schnoor:
    name: Schnoor
    kind: Historic Quarter
    scenario: outdoor_sight
    position: [53.0729, 8.8095]
    matchRadiusM: 100
    note: >-
      Tiny houses line the lanes of this old river quarter. People live here, so do not peer through the windows.
    phrases:
      kluten:
        target: Wo bekomme ich Bremer Kluten?
        english: Where can I get Bremen peppermint creams?
        responses:
          - target: Im Laden an der Ecke.
            meaning: In the shop on the corner.
          - target: Beim Konditor, da gibt es auch Klaben.
            meaning: At the pastry shop; they have Bremen fruit loaf too.
      narrow:
        target: Welche Gasse im Schnoor ist die engste?
        english: Which lane in the Schnoor is narrowest?
        responses:
          - target: Die zur Wüstestätte.
            meaning: The one to Wüstestätte.
          - target: Da vorne, man passt kaum durch.
            meaning: Up ahead; you can barely fit.
      christmas:
        target: Hat der Weihnachtsladen das ganze Jahr auf?
        english: Is the Christmas shop open all year?
        responses:
          - target: Ja, auch im Juli.
            meaning: Yes, even in July.
          - target: Ja, aber heute hat er schon zu.
            meaning: Yes, but it’s already shut today.
      name:
        isSmallTalk: true
        target: Kommt Schnoor von Schnur?
        english: Does “Schnoor” come from the word for string?
        responses:
          - target: Ja, das ist Plattdeutsch.
            meaning: Yes, it’s Low German.
          - target: Ja, die Häuser sind aufgereiht wie an einer Schnur.
            meaning: Yes, the houses are lined up as if on a string.
  ratskeller:
    name: Bremer Ratskeller
    scenario: restaurant
    position: [53.0759, 8.8073]
    matchRadiusM: 25
    note: >-
      The cellar under the town hall has kept German wine for six centuries, so let the waiter suggest a glass, “trocken” for dry. Ask for a
      “Priölken”, one of the little wooden booths, when you book. By tradition a couple alone leaves its door open.
    phrases:
      booth:
        target: Ist ein Priölken frei?
        english: Is one of the wooden booths free?
        responses:
          - target: Ja, für bis zu fünf Personen.
            meaning: Yes, for up to five people.
          - target: Die muss man lange vorher buchen.
            meaning: You have to book those well ahead.
      knipp:
        target: Was ist Bremer Knipp?
        english: What is Bremen Knipp?
        responses:
          - target: Grützwurst, knusprig gebraten.
            meaning: Oat and pork sausage, fried crisp.
          - target: Deftig, mit Kartoffeln und Gurke.
            meaning: Hearty, with potatoes and gherkin.
      kale:
        target: Gibt es schon Kohl und Pinkel?
        english: Is kale with Pinkel sausage on yet?
        responses:
          - target: Ja, den ganzen Winter.
            meaning: Yes, all winter.
          - target: Erst nach dem ersten Frost.
            meaning: Not until after the first frost.
      wine:
        target: Kann man den ältesten Wein probieren?
        english: Can you taste the oldest wine?
        responses:
          - target: Nein, man darf nur daran riechen.
            meaning: No, you may only smell it.
          - target: Das darf nur der Kellermeister.
            meaning: Only the cellar master may.
  universum:
    name: Universum Bremen
    scenario: museum
    position: [53.1066, 8.8463]
    matchRadiusM: 100
    note: >-
      Nearly everything in this silver, whale-shaped science centre is meant to be touched, so have a go and then let the next child in. Ask
      staff “Wie funktioniert das?” if an experiment defeats you. Keep your ticket for the outdoor area.
    phrases:
      sofa:
        target: Wo steht das Erdbebensofa?
        english: Where’s the earthquake sofa?
        responses:
          - target: Im Bereich Natur.
            meaning: In the nature section.
          - target: Oben, halten Sie sich fest.
            meaning: Upstairs; hold on tight.
      dark:
        target: Wie lange braucht man durch den dunklen Gang?
        english: How long does it take to get through the dark passage?
        responses:
          - target: Ein paar Minuten, man muss sich vorantasten.
            meaning: A few minutes; you have to feel your way.
          - target: Nicht lange, und Sie können auch umkehren.
            meaning: Not long, and you can turn back.
      tower:
        target: Ist der Turm der Lüfte draußen offen?
        english: Is the Tower of the Air outside open?
        responses:
          - target: Ja, mit demselben Ticket.
            meaning: Yes, on the same ticket.
          - target: Bei Gewitter nicht.
            meaning: Not in a thunderstorm.
      shape:
        isSmallTalk: true
        target: Soll das Haus ein Wal oder eine Muschel sein?
        english: Is the building meant to be a whale or a mussel?
        responses:
          - target: Das darf jeder selbst entscheiden.
            meaning: Everyone can decide for themselves.
          - target: Für mich ein Wal.
            meaning: A whale, to me.
  uebersee-museum:
    name: Übersee-Museum
    englishName: Overseas Museum
    scenario: museum
    position: [53.0835, 8.8105]
    matchRadiusM: 65
    note: >-
      This museum beside the station mixes nature, culture and trade from other continents. Galleries are renewed in turn, so ask at the
      desk what is open, including the “Schaumagazin”, the visible store. Some objects are sacred to their makers; heed any request not to
      photograph.
    phrases:
      storage:
        target: Kann man das Schaumagazin besuchen?
        english: Can you visit the open storage?
        responses:
          - target: Ja, über die Brücke oben.
            meaning: Yes, over the bridge upstairs.
          - target: Nur zu bestimmten Zeiten.
            meaning: Only at certain times.
      pacific:
        target: In welchem Lichthof geht es um Ozeanien?
        english: Which atrium is about Oceania?
        responses:
          - target: Gleich im ersten.
            meaning: The very first.
          - target: In dem mit den Booten.
            meaning: The one with the boats.
      coffee:
        target: Gibt es etwas über den Bremer Kaffeehandel?
        english: Is there anything on Bremen’s coffee trade?
        responses:
          - target: Ja, und über Baumwolle.
            meaning: Yes, and on cotton.
          - target: Ja, in den oberen Etagen.
            meaning: Yes, on the upper floors.
      colonial:
        isSmallTalk: true
        target: Wie kamen die Objekte nach Bremen?
        english: How did the objects get to Bremen?
        responses:
          - target: Viele in der Kolonialzeit.
            meaning: Many in the colonial period.
          - target: Das erforschen wir, manches wird zurückgegeben.
            meaning: We’re researching that; some are being returned.
  kunsthalle:
    name: Kunsthalle Bremen
    scenario: museum
    position: [53.0728, 8.8135]
    matchRadiusM: 55
    note: >-
      A citizens’ art society still runs this gallery on the old ramparts. Tell the desk whether you want the “Sammlung” or the special
      exhibition, and lock away large bags. For the local painters, ask a guard for “die Worpsweder”.
    phrases:
      camille:
        target: Wo hängt Monets Camille im grünen Kleid?
        english: Where’s Monet’s Camille in the green dress?
        responses:
          - target: Oben, bei den Franzosen.
            meaning: Upstairs, with the French.
          - target: Das Bild ist gerade verliehen.
            meaning: The picture is out on loan.
      poppies:
        target: Ist van Goghs Mohnfeld zu sehen?
        english: Is Van Gogh’s Field with Poppies on show?
        responses:
          - target: Ja, im nächsten Raum.
            meaning: Yes, in the next room.
          - target: Ja, der Kauf war damals ein Skandal.
            meaning: Yes; buying it caused a scandal at the time.
      worpswede:
        target: Haben Sie Bilder der Maler aus Worpswede?
        english: Do you have pictures by the Worpswede painters?
        responses:
          - target: Ja, einen ganzen Saal.
            meaning: Yes, a whole room.
          - target: Ja, ins Dorf fährt auch ein Bus.
            meaning: Yes, and there’s a bus to the village.
      light:
        target: Wo ist Turrells Lichtraum?
        english: Where’s Turrell’s light room?
        responses:
          - target: Gleich nebenan, er reicht über drei Etagen.
            meaning: Just next door; it spans three floors.
          - target: Dort, schauen Sie nach oben und unten.
            meaning: There; look up and down.
  hauptbahnhof:
    name: Bremen Hauptbahnhof
    englishName: Bremen Central Station
    scenario: train_station
    position: [53.0833, 8.8137]
    matchRadiusM: 170
    note: >-
      Follow “City” for trams and the old town, or “Bürgerweide” for the fairground and exhibition halls. Ask for a tram to “Domsheide” to
      reach the cathedral and market. Look both ways on the forecourt, where trams and buses cross the walkway.
    phrases:
      bremerhaven:
        target: Welcher Zug fährt zum Auswandererhaus in Bremerhaven?
        english: Which train goes to the emigration museum in Bremerhaven?
        responses:
          - target: Der Regionalexpress, danach geht es mit dem Bus weiter.
            meaning: The regional express, then a bus.
          - target: Der nächste in zwölf Minuten.
            meaning: The next one, in twelve minutes.
      islands:
        target: Habe ich in Norddeich Anschluss an die Fähre?
        english: Do I connect with the ferry at Norddeich?
        responses:
          - target: Ja, der Zug hält an der Mole.
            meaning: Yes, the train stops on the pier.
          - target: Zu welcher Insel denn?
            meaning: To which island?
      fair:
        target: Auf welcher Seite ist der Freimarkt?
        english: Which side is the Freimarkt funfair on?
        responses:
          - target: Hinten, auf der Bürgerweide.
            meaning: At the back, on the Bürgerweide.
          - target: Der ist erst im Oktober.
            meaning: That isn’t until October.
      stadium:
        target: Welche Bahn fährt zum Weserstadion?
        english: Which tram goes to the Weser stadium?
        responses:
          - target: Die Zehn, dann ein Stück laufen.
            meaning: The ten, then a short walk.
          - target: Immer den grünen Schals nach.
            meaning: Just follow the green scarves.
  airport:
    name: Flughafen Bremen
    englishName: Bremen Airport
    scenario: airport
    position: [53.053, 8.786]
    matchRadiusM: 1000
    note: >-
      The airport is unusually close to the centre, and tram 6 stops outside the door. Buy a city ticket and listen for “Domsheide” for the
      old town or “Hauptbahnhof” for trains. A single “Moin” is greeting enough at any desk.
    phrases:
      tram:
        target: Fährt die Sechs direkt zur Domsheide?
        english: Does tram six go straight to Domsheide?
        responses:
          - target: Ja, in gut zehn Minuten.
            meaning: Yes, in just over ten minutes.
          - target: Ja, und weiter zum Bahnhof.
            meaning: Yes, and on to the station.
      ryanair:
        target: Hat Ryanair hier eine eigene Halle?
        english: Does Ryanair have its own hall here?
        responses:
          - target: Schauen Sie auf die Tafel, das wechselt.
            meaning: Check the board; it changes.
          - target: Ja, ganz am Ende des Gebäudes.
            meaning: Yes, at the far end of the building.
      oldenburg:
        target: Wie komme ich von hier nach Oldenburg?
        english: How do I get to Oldenburg from here?
        responses:
          - target: Mit dem Zug ab Hauptbahnhof.
            meaning: By train from the main station.
          - target: Mit dem Sammeltaxi, das muss man aber vorbestellen.
            meaning: By shared taxi, but you have to book it.
      space:
        target: Ist die Raumfahrtführung hier am Flughafen?
        english: Is the space industry tour here at the airport?
        responses:
          - target: Ganz in der Nähe, nur mit Anmeldung.
            meaning: Very close by, but booking only.
          - target: Der Bus dafür startet in der Stadt.
            meaning: The bus for it starts in town.
