note: >-
  Start with “Entschuldigung”. Listen for “links” (left), “rechts” (right), “geradeaus” (straight on) and “Ampel” (traffic lights). The
  house number follows the street name. Keep off cycle lanes, and wait for the green light at crossings, as locals do.
sections:
  Asking the way:
    looking-for-something:
      speakerRole: staff
      target: Suchen Sie etwas?
      english: Are you looking for something?
      responses:
        - target: Ja, ich möchte {destination}.
          meaning: Yes, I want to go {destination}.
          slots: {destination: to_place}
        - target: Danke, ich finde es schon.
          meaning: Thanks, I’ll find it.
    on-foot-or-car:
      speakerRole: staff
      target: Zu Fuß oder mit dem Auto?
      english: On foot or by car?
      responses:
        - target: Zu Fuß.
          meaning: On foot.
        - target: Mit dem Auto.
          meaning: By car.
    ask-nearest-place:
      intent: ask_nearest_place
      target: Wo ist {place}?
      english: Where is {place}?
      slots: {place: nearest_place}
      responses:
        - target: Geradeaus und an der Ampel links.
          meaning: Straight on, then left at the lights.
        - target: Die zweite Straße rechts.
          meaning: The second street on the right.
        - target: Tut mir leid, ich bin nicht von hier.
          meaning: Sorry, I’m not from here.
    ask-way-to-place:
      intent: ask_way_to_place
      target: Wie komme ich {destination}?
      english: How do I get {destination}?
      slots: {destination: to_place}
      responses:
        - target: Über die Brücke und dann rechts.
          meaning: Over the bridge and then right.
        - target: Zurück bis zur Kreuzung, dann links.
          meaning: Back to the crossroads, then left.
        - target: Am besten mit dem Bus.
          meaning: The bus is best.
    ask-way-to-address:
      intent: ask_way_to_address
      target: Ich suche {address}.
      english: I’m looking for {address}.
      slots: {address: address}
      responses:
        - target: Das ist gleich um die Ecke.
          meaning: That’s just round the corner.
        - target: Die Straße kenne ich nicht.
          meaning: I don’t know that street.
    state-lost:
      intent: state_lost
      target: Ich habe mich verlaufen.
      english: I’m lost.
      responses:
        - target: Wo wollen Sie denn hin?
          meaning: Where do you want to go?
          answers:
            - target: '{destination}.'
              english: '{destination}.'
              slots: {destination: to_place}
            - target: Hier ist die Adresse.
              english: Here’s the address.
        - target: Kommen Sie, ich zeige Ihnen den Weg.
          meaning: Come on, I’ll show you the way.
    ask-show-on-map:
      intent: ask_show_on_map
      target: Können Sie mir das auf der Karte zeigen?
      english: Can you show me on the map?
      responses:
        - target: Wir sind hier, und da müssen Sie hin.
          meaning: We’re here, and that’s where you need to go.
        - target: Ohne Brille sehe ich das leider nicht.
          meaning: I can’t see it without my glasses, sorry.
    ask-point-way:
      intent: ask_point_way
      target: Könnten Sie mir die Richtung zeigen?
      english: Could you point the way?
      responses:
        - target: Da entlang.
          meaning: That way.
        - target: Immer auf den Kirchturm zu.
          meaning: Keep heading for the church tower.
    ask-street-name:
      intent: ask_street_name
      target: Wie heißt diese Straße?
      english: What street is this?
      responses:
        - target: Das ist die Bahnhofstraße.
          meaning: This is Bahnhofstrasse.
        - target: An der Ecke hängt ein Schild.
          meaning: There’s a sign on the corner.
    ask-where-embassy:
      intent: ask_where_embassy
      target: Wo ist die Botschaft oder das Konsulat meines Landes?
      english: Where is my country’s embassy or consulate?
      responses:
        - target: Aus welchem Land kommen Sie?
          meaning: Which country are you from?
          answers:
            - target: Ich komme {country}.
              english: I’m {country}.
              slots: {country: from_country}
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
        - target: Ich suche Ihnen die Adresse heraus.
          meaning: I’ll look up the address for you.
  How far:
    ask-is-far:
      intent: ask_is_far
      target: Ist das weit?
      english: Is it far?
      responses:
        - target: Nein, nur ein paar hundert Meter.
          meaning: No, only a few hundred metres.
        - target: Ja, etwa drei Kilometer.
          meaning: Yes, about three kilometres.
    ask-walkable:
      intent: ask_walkable
      target: Kann ich zu Fuß dorthin gehen?
      english: Can I walk there?
      responses:
        - target: Ja, das ist ein schöner Spaziergang.
          meaning: Yes, it’s a nice walk.
        - target: Schon, aber es geht steil bergauf.
          meaning: You can, but it’s steeply uphill.
    ask-walking-minutes:
      intent: ask_walking_minutes
      target: Wie viele Minuten sind es zu Fuß?
      english: How many minutes on foot?
      responses:
        - target: Etwa zehn.
          meaning: About ten.
        - target: Eine gute halbe Stunde.
          meaning: A good half hour.
    ask-way-without-steps:
      intent: ask_way_without_steps
      target: Gibt es einen Weg ohne Stufen?
      english: Is there a way without steps?
      responses:
        - target: Ja, außen herum, das ist etwas weiter.
          meaning: Yes, round the outside; it’s a bit further.
        - target: Nicht, dass ich wüsste.
          meaning: Not that I know of.
    ask-guide-there:
      intent: ask_guide_there
      target: Könnten Sie mich dorthin führen?
      english: Could you guide me there?
      responses:
        - target: Gern, möchten Sie meinen Arm nehmen?
          meaning: Gladly; would you like to take my arm?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Danke, ich folge Ihnen.
              english: Thanks, I’ll follow you.
        - target: Nur bis zur nächsten Ecke.
          meaning: Only as far as the next corner.
  On the way:
    cycle-lane:
      speakerRole: staff
      target: Vorsicht, das ist der Radweg!
      english: Careful, that’s the cycle lane!
      responses:
        - target: Oh, Entschuldigung!
          meaning: Oh, sorry!
        - target: Wo ist der Gehweg?
          meaning: Where’s the pavement?
    confirm-direction:
      intent: confirm_direction
      target: Ist das der richtige Weg?
      english: Is this the right way?
      responses:
        - target: Ja, gehen Sie einfach weiter.
          meaning: Yes, just keep going.
        - target: Nein, Sie müssen in die andere Richtung.
          meaning: No, you need to go the other way.
    confirm-left:
      intent: confirm_left
      target: Muss ich links abbiegen?
      english: Do I turn left?
      responses:
        - target: Ja, an der nächsten Ecke.
          meaning: Yes, at the next corner.
        - target: Nein, rechts.
          meaning: No, right.
    confirm-right:
      intent: confirm_right
      target: Muss ich rechts abbiegen?
      english: Do I turn right?
      responses:
        - target: Ja, nach der Kirche.
          meaning: Yes, after the church.
        - target: Nein, links.
          meaning: No, left.
    confirm-straight:
      intent: confirm_straight
      target: Geradeaus?
      english: Straight on?
      responses:
        - target: Ja, bis zum Ende der Straße.
          meaning: Yes, to the end of the street.
        - target: Nur bis zum Kreisverkehr.
          meaning: Only as far as the roundabout.
    cross-tracks:
      target: Wie komme ich auf die andere Seite?
      english: How do I get to the other side?
      responses:
        - target: Durch die Unterführung.
          meaning: Through the underpass.
        - target: Da vorne ist eine Ampel.
          meaning: There are lights just ahead.
    ask-entrance:
      intent: ask_entrance
      target: Wo ist der Eingang?
      english: Where’s the entrance?
      responses:
        - target: Auf der Rückseite.
          meaning: At the back.
        - target: Durch den Hof, dann links.
          meaning: Through the courtyard, then left.
    ask-exit:
      intent: ask_exit
      target: Wo ist der Ausgang?
      english: Where’s the exit?
      responses:
        - target: Die Treppe hinunter.
          meaning: Down the stairs.
        - target: Am Ende des Gangs.
          meaning: At the end of the corridor.
