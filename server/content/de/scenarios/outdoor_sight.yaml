note: >-
  Keep to marked paths, take your litter with you and greet other walkers. Signposts usually give walking times rather than distances. Drink
  from a fountain only if it says “Trinkwasser”; “Kein Trinkwasser” means that you must not. At memorials, keep quiet and do not climb on
  anything.
countryNotes:
  - countryCodes: [AT]
    text: >-
      Mountain rescue is on 140. Give grazing cattle a wide berth, especially with a dog.
  - countryCodes: [CH]
    text: >-
      Yellow signs mark walking paths, white-red-white ones mountain trails and white-blue-white ones alpine routes. Air rescue is on 1414.
sections:
  Looking around:
    offer-photo:
      speakerRole: staff
      target: Soll ich ein Foto von Ihnen machen?
      english: Shall I take a photo of you?
      responses:
        - target: Ja, gern, danke!
          meaning: Yes, please, thank you!
        - target: Danke, nicht nötig.
          meaning: Thanks, there’s no need.
    ask-free-entry:
      intent: ask_free_entry
      target: Ist der Eintritt frei?
      english: Is it free to go in?
      responses:
        - target: Ja, gehen Sie einfach durch.
          meaning: Yes, just walk through.
        - target: Nein, die Kasse ist dort.
          meaning: No, the ticket desk is over there.
    ask-best-view:
      intent: ask_best_view
      target: Wo hat man die beste Aussicht?
      english: Where’s the best view?
      responses:
        - target: Noch ein Stück weiter oben.
          meaning: A little further up.
        - target: Von der anderen Seite.
          meaning: From the other side.
    ask-take-our-photo:
      intent: ask_take_our_photo
      target: Könnten Sie ein Foto von uns machen?
      english: Could you take a photo of us?
      responses:
        - target: Gern, soll der Hintergrund mit aufs Bild?
          meaning: Gladly; do you want the background in it?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Lieber aus der Nähe.
              english: Close up would be better.
        - target: Klar, bitte lächeln!
          meaning: Sure, smile please!
    ask-monument:
      intent: ask_monument
      target: Was ist das für ein Denkmal?
      english: What is this monument?
      responses:
        - target: Das steht dort auf der Tafel.
          meaning: It says on the plaque there.
        - target: Das weiß ich selbst nicht.
          meaning: I don’t know myself.
    ask-sunset-time:
      intent: ask_sunset_time
      target: Wann geht die Sonne unter?
      english: What time is sunset?
      responses:
        - target: Gegen acht.
          meaning: At about eight.
        - target: In etwa einer Stunde.
          meaning: In about an hour.
    ask-drone:
      intent: ask_drone
      target: Darf ich hier eine Drohne fliegen lassen?
      english: May I fly a drone here?
      responses:
        - target: Nein, das ist hier verboten.
          meaning: No, it’s forbidden here.
        - target: Nur mit Genehmigung.
          meaning: Only with a permit.
  Walking:
    stay-on-path:
      speakerRole: staff
      target: Bitte bleiben Sie auf den Wegen.
      english: Please keep to the paths.
      responses:
        - target: Entschuldigung, machen wir.
          meaning: Sorry, we will.
        - target: Wo geht der Weg weiter?
          meaning: Where does the path continue?
    storm-coming:
      speakerRole: staff
      target: Es zieht ein Gewitter auf, kehren Sie lieber um.
      english: A storm is coming; you’d better turn back.
      responses:
        - target: Danke, wir kehren um.
          meaning: Thanks, we’ll turn back.
        - target: Wo können wir uns unterstellen?
          meaning: Where can we shelter?
    ask-trail-start:
      intent: ask_trail_start
      target: Wo beginnt der Weg?
      english: Where does the path start?
      responses:
        - target: Beim Wegweiser hinter dem Parkplatz.
          meaning: At the signpost behind the car park.
        - target: Genau hier, wo Sie stehen.
          meaning: Right here, where you’re standing.
    ask-trail-difficulty:
      intent: ask_trail_difficulty
      target: Ist der Weg schwierig?
      english: Is it a difficult walk?
      responses:
        - target: Nein, der ist breit und flach.
          meaning: No, it’s wide and flat.
        - target: Ja, Sie müssen trittsicher und schwindelfrei sein.
          meaning: Yes, you need to be sure-footed with a head for heights.
    ask-trail-length:
      intent: ask_trail_length
      target: Wie lange ist man zu Fuß unterwegs?
      english: How long is the walk?
      responses:
        - target: Etwa vierzig Minuten.
          meaning: About forty minutes.
        - target: Hin und zurück drei Stunden.
          meaning: Three hours there and back.
    ask-path-accessible:
      intent: ask_path_accessible
      target: Ist der Weg für Rollstuhl oder Kinderwagen geeignet?
      english: Is the path suitable for a wheelchair or a pushchair?
      responses:
        - target: Ja, er ist durchgehend asphaltiert.
          meaning: Yes, it’s surfaced all the way.
        - target: Nein, es gibt Stufen und Wurzeln.
          meaning: No, there are steps and roots.
    hut-open:
      target: Hat die Hütte heute geöffnet?
      english: Is the hut open today?
      responses:
        - target: Ja, aber nehmen Sie Bargeld mit.
          meaning: Yes, but take cash.
        - target: Nein, heute ist Ruhetag.
          meaning: No, it’s their closing day.
    need-rescue-outdoors:
      intent: need_rescue_outdoors
      target: Wir sitzen fest und müssen gerettet werden.
      english: We’re stuck and need rescuing.
      responses:
        - target: Ist jemand verletzt?
          meaning: Is anyone hurt?
          answers:
            - target: Ja, {people}.
              english: Yes, {people}.
              slots: {people: person_count=1}
            - target: Nein, niemand.
              english: No, nobody.
        - target: Bleiben Sie, wo Sie sind, und lassen Sie das Handy an.
          meaning: Stay where you are and keep your phone on.
    ask-easy-route:
      intent: ask_easy_route
      target: Welche Strecken sind leicht?
      english: Which routes are easy?
      responses:
        - target: Ich zeige sie Ihnen auf der Karte.
          meaning: I’ll show you them on the map.
        - target: Hier sind alle ziemlich anspruchsvoll.
          meaning: They’re all quite demanding here.
    ask-restrain-dog:
      intent: ask_restrain_dog
      target: Bitte halten Sie Ihren Hund fest.
      english: Please hold on to your dog.
      responses:
        - target: Natürlich, ich nehme ihn an die Leine.
          meaning: Of course, I’ll put him on the lead.
        - target: Ich habe ihn, Sie können vorbei.
          meaning: I’ve got him; you can come past.
  Taking a break:
    ask-refill-water:
      intent: ask_refill_water
      target: Wo kann ich meine Flasche auffüllen?
      english: Where can I fill my bottle?
      responses:
        - target: Am Brunnen dort, das ist Trinkwasser.
          meaning: At that fountain; it’s drinking water.
        - target: Fragen Sie am Kiosk.
          meaning: Ask at the kiosk.
    ask-picnic:
      intent: ask_picnic
      target: Dürfen wir hier picknicken?
      english: Can we have a picnic here?
      responses:
        - target: Ja, aber nicht grillen.
          meaning: Yes, but no barbecues.
        - target: Nicht auf dem Rasen.
          meaning: Not on the lawn.
    ask-dogs-allowed:
      intent: ask_dogs_allowed
      target: Sind Hunde erlaubt?
      english: Are dogs allowed?
      responses:
        - target: Ja, an der Leine.
          meaning: Yes, on a lead.
        - target: Nur Assistenzhunde.
          meaning: Only assistance dogs.
    ask-playground:
      intent: ask_playground
      target: Gibt es einen Spielplatz?
      english: Is there a playground?
      responses:
        - target: Ja, hinter dem Teich.
          meaning: Yes, behind the pond.
        - target: Hier leider nicht.
          meaning: Not here, I’m afraid.
    ask-shade-seat:
      intent: ask_shade_seat
      target: Kann man irgendwo im Schatten sitzen?
      english: Is there somewhere to sit in the shade?
      responses:
        - target: Unter den Bäumen stehen Bänke.
          meaning: There are benches under the trees.
        - target: Nur im Café.
          meaning: Only at the café.
    ask-safe-to-swim:
      intent: ask_safe_to_swim
      target: Kann man hier gefahrlos schwimmen?
      english: Is it safe to swim here?
      responses:
        - target: Nur im markierten Bereich.
          meaning: Only in the marked area.
        - target: Nein, die Strömung ist zu stark.
          meaning: No, the current is too strong.
    hire-sun-loungers:
      intent: hire_sun_loungers
      target: '{loungers} und einen Sonnenschirm, bitte.'
      english: '{loungers} and a parasol, please.'
      slots: {loungers: lounger_count}
      responses:
        - target: Für den ganzen Tag?
          meaning: For the whole day?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, für {duration}.
              english: No, for {duration}.
              slots: {duration: hour_duration}
        - target: Die sind leider alle vergeben.
          meaning: They’re all taken, I’m afraid.
  Sports:
    ask-equipment-hire:
      intent: ask_equipment_hire
      answerInput: price
      target: Kann ich die Ausrüstung hier leihen?
      english: Can I hire the equipment here?
      responses:
        - target: Ja. Für wie lange?
          meaning: Yes. For how long?
          answers:
            - target: Für {duration}.
              english: For {duration}.
              slots: {duration: duration}
            - target: Das weiß ich noch nicht.
              english: I don’t know yet.
        - target: Nein, der Verleih ist im Ort.
          meaning: No, the hire shop is in the village.
    ask-beginner-suitable:
      intent: ask_beginner_suitable
      target: Ist das für Anfänger geeignet?
      english: Is it suitable for beginners?
      responses:
        - target: Ja, das ist ganz leicht.
          meaning: Yes, it’s very easy.
        - target: Nein, dafür braucht man Erfahrung.
          meaning: No, you need experience for that.
    ask-lesson-in-english:
      intent: ask_lesson_in_english
      target: Kann ich eine Unterrichtsstunde auf Englisch buchen?
      english: Can I book a lesson in English?
      responses:
        - target: Ja. Für wann?
          meaning: Yes. For when?
          answers:
            - target: Für {day}.
              english: For {day}.
              slots: {day: bare_day}
            - target: Das weiß ich noch nicht.
              english: I don’t know yet.
        - target: Wir unterrichten leider nur auf Deutsch.
          meaning: I’m afraid we only teach in German.
    ask-borrow-bike-pump:
      intent: ask_borrow_bike_pump
      target: Mein Fahrrad hat einen Platten. Haben Sie eine Luftpumpe?
      english: My bike has a flat tyre. Do you have a pump?
      responses:
        - target: Ja, ich hole sie.
          meaning: Yes, I’ll fetch it.
        - target: Leider nicht. Versuchen Sie es im Fahrradladen.
          meaning: I’m afraid not. Try the bike shop.
    ask-lifeguard:
      intent: ask_lifeguard
      target: Gibt es hier Rettungsschwimmer?
      english: Is there a lifeguard here?
      responses:
        - target: Ja, aber nur tagsüber.
          meaning: Yes, but only during the day.
        - target: Nein, hier badet man auf eigene Gefahr.
          meaning: No, you swim here at your own risk.
