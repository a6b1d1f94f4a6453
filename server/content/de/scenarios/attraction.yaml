note: >-
  Popular sights sell timed tickets, so book ahead and arrive early. In theatres and concert halls, leave your coat at the Garderobe;
  latecomers usually wait for a break. “Parkett” is the stalls, “Rang” the circle and “Abendkasse” the box office on the night.
sections:
  Tickets:
    children-ages:
      speakerRole: staff
      target: Wie alt sind die Kinder?
      english: How old are the children?
      responses:
        - target: Das älteste ist {age}.
          meaning: The oldest is {age}.
          slots: {age: child_age=10}
        - target: Hier sind die Ausweise.
          meaning: Here are their IDs.
    buy-family-tickets:
      intent: buy_family_tickets
      target: '{adults} und {children}, bitte.'
      english: '{adults} and {children}, please.'
      slots: {adults: adult_count, children: child_count}
      responses:
        - target: Gern, bar oder mit Karte?
          meaning: Certainly; cash or card?
          answers:
            - target: Bar, bitte.
              english: Cash, please.
            - target: Mit Karte, bitte.
              english: By card, please.
        - target: Der nächste Einlass ist erst in einer Stunde.
          meaning: The next entry isn’t for an hour.
    ask-tickets-available:
      intent: ask_tickets_available
      target: Gibt es noch Karten?
      english: Are there any tickets left?
      responses:
        - target: Ja, wie viele brauchen Sie?
          meaning: Yes, how many do you need?
          answers:
            - target: '{count}, bitte.'
              english: '{count}, please.'
              slots: {count: piece_count=2}
            - target: Nur eine, bitte.
              english: Just one, please.
        - target: Leider ausverkauft.
          meaning: Sold out, I’m afraid.
    ask-family-ticket:
      intent: ask_family_ticket
      target: Gibt es eine Familienkarte?
      english: Is there a family ticket?
      responses:
        - target: Ja, für zwei Erwachsene mit Kindern.
          meaning: Yes, for two adults with children.
        - target: Nein, aber Kinder zahlen die Hälfte.
          meaning: No, but children pay half.
    collect-booked-tickets:
      intent: collect_booked_tickets
      target: Ich möchte meine Karten abholen.
      english: I’m here to collect my tickets.
      responses:
        - target: Auf welchen Namen?
          meaning: In what name?
          answers:
            - target: Auf den Namen {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
        - target: Der Code auf dem Handy genügt.
          meaning: The code on your phone is enough.
    ask-fast-track:
      intent: ask_fast_track
      target: Gibt es ein Ticket ohne Anstehen?
      english: Is there a fast-track ticket?
      responses:
        - target: Ja, gegen Aufpreis.
          meaning: Yes, for an extra charge.
        - target: Nein, alle müssen sich anstellen.
          meaning: No, everyone has to queue.
    ask-height-limit:
      intent: ask_height_limit
      target: Gibt es eine Mindestgröße oder ein Mindestalter?
      english: Is there a height or age limit?
      responses:
        - target: Ja, ab einem Meter zwanzig.
          meaning: Yes, from one metre twenty.
        - target: Nein, aber Kinder nur in Begleitung.
          meaning: No, but children must be accompanied.
  Going in:
    bag-check:
      speakerRole: staff
      target: Taschenkontrolle, bitte einmal öffnen.
      english: Bag check; please open it.
      responses:
        - target: Bitte schön.
          meaning: Here you are.
        - target: Wo kann ich die Tasche abgeben?
          meaning: Where can I leave the bag?
    ask-right-queue:
      intent: ask_right_queue
      target: Ist das die Schlange zum Einlass?
      english: Is this the queue to get in?
      responses:
        - target: Ja, hier ist das Ende.
          meaning: Yes, this is the end of it.
        - target: Nein, wir stehen für Karten an.
          meaning: No, we’re queuing for tickets.
    ask-bring-food:
      intent: ask_bring_food
      target: Dürfen wir eigenes Essen mitbringen?
      english: Can we bring our own food?
      responses:
        - target: Ja, aber keine Glasflaschen.
          meaning: Yes, but no glass bottles.
        - target: Nein, das ist nicht erlaubt.
          meaning: No, that isn’t allowed.
    ask-lift-to-top:
      intent: ask_lift_to_top
      target: Fährt ein Aufzug nach oben?
      english: Is there a lift to the top?
      responses:
        - target: Ja, bis zur Aussichtsplattform.
          meaning: Yes, as far as the viewing platform.
        - target: Nein, es gibt nur die Treppe.
          meaning: No, there are only the stairs.
    ask-wheelchair-spaces:
      intent: ask_wheelchair_spaces
      target: Haben Sie Rollstuhlplätze?
      english: Do you have wheelchair spaces?
      responses:
        - target: Ja, mit einem Platz für die Begleitung.
          meaning: Yes, with a seat for a companion.
        - target: Die sind heute schon vergeben.
          meaning: They’re already taken today.
    ask-hearing-loop:
      intent: ask_hearing_loop
      target: Gibt es eine Induktionsschleife für Hörgeräte?
      english: Is there a hearing loop?
      responses:
        - target: Ja, in den vorderen Reihen.
          meaning: Yes, in the front rows.
        - target: Nein, leider nicht.
          meaning: No, I’m afraid not.
  The show:
    wait-for-interval:
      speakerRole: staff
      target: Es hat schon angefangen, Einlass erst in der Pause.
      english: It’s already started; no entry until the interval.
      responses:
        - target: Wann ist die Pause?
          meaning: When’s the interval?
        - target: Gut, wir warten.
          meaning: All right, we’ll wait.
    ask-show-start:
      intent: ask_show_start
      target: Wann fängt es an?
      english: What time does it start?
      responses:
        - target: Um neunzehn Uhr dreißig.
          meaning: At half past seven in the evening.
        - target: In fünf Minuten.
          meaning: In five minutes.
    ask-show-end:
      intent: ask_show_end
      target: Wann ist es zu Ende?
      english: What time does it finish?
      responses:
        - target: Gegen zweiundzwanzig Uhr.
          meaning: At about ten in the evening.
        - target: In etwa zwei Stunden.
          meaning: In about two hours.
    ask-find-seat:
      intent: ask_find_seat
      target: Wo sind diese Plätze?
      english: Where are these seats?
      responses:
        - target: Die Treppe hoch, dann links.
          meaning: Up the stairs, then left.
        - target: Ich bringe Sie hin.
          meaning: I’ll take you there.
    surtitles:
      target: Gibt es englische Übertitel?
      english: Are there English surtitles?
      responses:
        - target: Ja, deutsche und englische.
          meaning: Yes, German and English.
        - target: Heute leider nicht.
          meaning: Not today, I’m afraid.
  Inside:
    ask-feeding-time:
      intent: ask_feeding_time
      target: Wann werden die Tiere gefüttert?
      english: When are the animals fed?
      responses:
        - target: Die nächste Fütterung ist um drei.
          meaning: The next feed is at three.
        - target: Die Zeiten stehen auf der Tafel.
          meaning: The times are on the board.
    ask-quiet-space:
      intent: ask_quiet_space
      target: Gibt es einen ruhigen Ort für eine Pause?
      english: Is there somewhere quiet to take a break?
      responses:
        - target: Ja, ich zeige Ihnen einen Raum.
          meaning: Yes, I’ll show you a room.
        - target: Am ruhigsten ist es draußen.
          meaning: It’s quietest outside.
    ask-gift-shop:
      intent: ask_gift_shop
      target: Wo ist der Souvenirladen?
      english: Where’s the gift shop?
      responses:
        - target: Direkt am Ausgang.
          meaning: Right by the exit.
        - target: Der hat schon geschlossen.
          meaning: It’s already closed.
    ask-first-aid:
      intent: ask_first_aid
      target: Wo bekomme ich Erste Hilfe?
      english: Where can I get first aid?
      responses:
        - target: Neben dem Haupteingang.
          meaning: Next to the main entrance.
        - target: Bleiben Sie hier, ich rufe die Sanitäter.
          meaning: Stay here; I’ll call the first-aiders.
    ask-bath-rules:
      intent: ask_bath_rules
      target: Trägt man hier Badekleidung?
      english: Do I wear a swimsuit in here?
      responses:
        - target: Ja, hier ist Badekleidung Pflicht.
          meaning: Yes, swimwear is compulsory here.
        - target: Nein, hier ist man nackt. Nehmen Sie ein Handtuch mit.
          meaning: No, people are naked here. Take a towel with you.
