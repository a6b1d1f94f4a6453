note: >-
  Say “Grüß Gott” or “Servus” in Austria and Bavaria, and “Grüezi” in Switzerland. Know your height in centimetres, weight in kilos and
  European shoe size before hiring. Pistes run from blue through red to black, and a sign saying “gesperrt” means closed.
sections:
  Lift passes:
    pass:
      intent: buy_ski_pass
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: Einen Skipass für {duration}, bitte.
      english: A ski pass for {duration}, please.
      slots: {duration: ski_duration}
      responses:
        - target: Ab heute oder ab morgen?
          meaning: From today or tomorrow?
          answers:
            - target: Ab heute.
              english: From today.
            - target: Ab morgen.
              english: From tomorrow.
        - target: Dazu kommt noch Pfand für die Karte.
          meaning: There’s a deposit for the card on top.
    afternoon:
      answerInput: time
      target: Ab wann gilt die Halbtageskarte?
      english: When does the half-day pass start?
      responses:
        - target: Ab zwölf Uhr.
          meaning: From twelve.
        - target: Wir haben nur Tageskarten.
          meaning: We only do day passes.
    bus:
      target: Ist der Skibus inklusive?
      english: Is the ski bus included?
      responses:
        - target: Ja, mit dem Skipass.
          meaning: Yes, with the ski pass.
        - target: Nur mit der Gästekarte.
          meaning: Only with the guest card.
    walker:
      target: Kann ich auch ohne Ski hinauffahren?
      english: Can I go up without skis?
      responses:
        - target: Ja, mit der Gondel.
          meaning: Yes, by gondola.
        - target: Nicht mit dem Sessellift.
          meaning: Not on the chairlift.
    gate:
      target: Das Drehkreuz lässt mich nicht durch.
      english: The turnstile won’t let me through.
      responses:
        - target: Nehmen Sie das Handy aus der Tasche.
          meaning: Take your phone out of that pocket.
        - target: Ihr Pass ist abgelaufen.
          meaning: Your pass has expired.
  Hire and lessons:
    hire:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Ich möchte Ski, Schuhe und Helm ausleihen.
      english: I’d like to hire skis, boots and a helmet.
      responses:
        - target: Für wie viele Tage?
          meaning: For how many days?
          answers:
            - target: Für {duration}.
              english: For {duration}.
              slots: {duration: ski_duration}
            - target: Das weiß ich noch nicht.
              english: I don’t know yet.
        - target: Welche Schuhgröße?
          meaning: What shoe size?
          answers:
            - target: Größe {size}.
              english: Size {size}.
              slots: {size: shoe_size}
            - target: Können Sie nachmessen?
              english: Can you measure me?
    level:
      speakerRole: staff
      target: Wie gut fahren Sie?
      english: How well do you ski?
      responses:
        - target: Ich fange gerade erst an.
          meaning: I’m just starting.
        - target: Rote Pisten sind kein Problem.
          meaning: Red runs are no problem.
    weight:
      speakerRole: staff
      target: Für die Bindung brauche ich Größe und Gewicht.
      english: I need your height and weight for the bindings.
      responses:
        - target: Eins siebzig und siebzig Kilo.
          meaning: One metre seventy and seventy kilos.
        - target: Haben Sie eine Waage?
          meaning: Do you have scales?
    boots:
      intent: ask_bigger_boots
      target: Die Skischuhe drücken.
      english: The ski boots pinch.
      responses:
        - target: Probieren Sie eine Nummer größer.
          meaning: Try a size up.
        - target: Wo denn, vorne oder an der Seite?
          meaning: Where, at the front or the side?
          answers:
            - target: Vorne.
              english: At the front.
            - target: An der Seite.
              english: At the side.
    wax:
      target: Können Sie mein Snowboard wachsen?
      english: Can you wax my snowboard?
      responses:
        - target: Ja, bis morgen früh.
          meaning: Yes, by tomorrow morning.
        - target: Auch die Kanten schleifen?
          meaning: Sharpen the edges too?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
    lesson:
      target: Gibt es Skikurse auf Englisch?
      english: Are there ski lessons in English?
      responses:
        - target: Ja, täglich um zehn.
          meaning: Yes, daily at ten.
        - target: Nur als Privatstunde.
          meaning: Only as a private lesson.
    storage:
      target: Kann ich die Ski über Nacht hierlassen?
      english: Can I leave the skis here overnight?
      responses:
        - target: Ja, im Depot.
          meaning: Yes, in the ski store.
        - target: Die Schränke sind alle belegt.
          meaning: The lockers are all taken.
    sledge:
      target: Verleihen Sie auch Schlitten?
      english: Do you hire out sledges too?
      responses:
        - target: Ja, oben an der Bergstation.
          meaning: Yes, up at the top station.
        - target: Die Rodelbahn ist heute zu.
          meaning: The toboggan run is closed today.
  On the mountain:
    snow:
      target: Wie ist der Schnee heute?
      english: How’s the snow today?
      responses:
        - target: Oben Pulver, unten weich.
          meaning: Powder at the top, soft lower down.
        - target: Ziemlich eisig.
          meaning: Pretty icy.
    lifts:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Laufen alle Lifte?
      english: Are all the lifts running?
      responses:
        - target: Ja, alle sind in Betrieb.
          meaning: Yes, they’re all operating.
        - target: Oben ist wegen Wind zu.
          meaning: The top is closed because of wind.
    easy:
      target: Welche Abfahrt ist die leichteste?
      english: Which run is the easiest?
      responses:
        - target: Die blaue, links herum.
          meaning: The blue, round to the left.
        - target: Fahren Sie lieber mit der Gondel runter.
          meaning: Better take the gondola down.
    avalanche:
      answerInput: number
      target: Wie hoch ist die Lawinengefahr?
      english: How high is the avalanche risk?
      responses:
        - target: Stufe drei, bleiben Sie auf der Piste.
          meaning: Level three; stay on the piste.
        - target: Der Bericht hängt an der Kasse.
          meaning: The bulletin is up at the ticket office.
    bar:
      speakerRole: staff
      target: Achtung, Bügel zu!
      english: Watch out, bar coming down!
      responses:
        - target: Moment, mein Stock!
          meaning: Wait, my pole!
        - target: Ja, bin so weit.
          meaning: Yes, I’m ready.
    hut:
      target: Auf welcher Hütte kann man einkehren?
      english: Which hut can we stop at for food?
      responses:
        - target: Gleich bei der Mittelstation.
          meaning: Right by the middle station.
        - target: Heute hat nur die obere offen.
          meaning: Only the top one is open today.
    last:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: time
      target: Wann ist die letzte Talfahrt?
      english: When’s the last ride down?
      responses:
        - target: Um halb fünf.
          meaning: At half past four.
        - target: In zehn Minuten, schnell!
          meaning: In ten minutes; quick!
    injury:
      isKeyPhrase: true
      target: Jemand ist gestürzt und braucht die Pistenrettung.
      english: Someone has fallen and needs the ski patrol.
      responses:
        - target: Auf welcher Piste?
          meaning: On which run?
          answers:
            - target: Auf Piste {number}.
              english: On run {number}.
              slots: {number: number}
            - target: Ich zeige es Ihnen auf der Karte.
              english: I’ll show you on the map.
        - target: Ich gebe es per Funk durch.
          meaning: I’ll radio it through.
