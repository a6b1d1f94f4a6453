note: >-
  Reporting a crime is “Anzeige erstatten”, and any police station will take the report. Bring ID and ask for written confirmation for your
  insurer. Do not sign anything you cannot read; ask for an interpreter. Things simply lost usually go to the Fundbüro, the lost property
  office.
countryNotes:
  - countryCodes: [DE]
    text: >-
      In an emergency, ring 110 for the police. At railway stations and airports, look for the Bundespolizei.
  - countryCodes: [AT]
    text: >-
      In an emergency, ring 133. A police station is a Polizeiinspektion.
  - countryCodes: [CH]
    text: >-
      In an emergency, ring 117. A police station is a Polizeiposten.
sections:
  Reporting:
    what-happened:
      speakerRole: staff
      target: Was ist denn passiert?
      english: What has happened?
      responses:
        - target: '{item} wurde gestohlen.'
          meaning: '{item} has been stolen.'
          slots: {item: my_item_nominative}
        - target: Ich habe {item} verloren.
          meaning: I’ve lost {item}.
          slots: {item: my_item_accusative}
    ask-police-station:
      intent: ask_police_station
      target: Wo ist die nächste Polizeiwache?
      english: Where’s the nearest police station?
      responses:
        - target: Gleich hinter dem Rathaus.
          meaning: Just behind the town hall.
        - target: Am Bahnhof ist eine.
          meaning: There’s one at the station.
    report-theft:
      intent: report_theft
      target: Ich möchte einen Diebstahl anzeigen.
      english: I’d like to report a theft.
      responses:
        - target: Was wurde gestohlen?
          meaning: What was stolen?
          answers:
            - target: '{item}.'
              english: '{item}.'
              slots: {item: my_item_nominative}
            - target: Mehrere Sachen, hier ist die Liste.
              english: Several things; here’s the list.
        - target: Nehmen Sie Platz, wir rufen Sie auf.
          meaning: Take a seat; we’ll call you.
    report-car-break-in:
      intent: report_car_break_in
      target: Mein Auto wurde aufgebrochen.
      english: My car has been broken into.
      responses:
        - target: Wo steht es jetzt?
          meaning: Where is it now?
          answers:
            - target: Ich zeige es Ihnen auf der Karte.
              english: I’ll show you on the map.
            - target: Direkt vor der Tür.
              english: Right outside.
        - target: Bitte fassen Sie nichts an.
          meaning: Please don’t touch anything.
    report-scam:
      intent: report_scam
      target: Ich bin betrogen worden.
      english: I’ve been scammed.
      responses:
        - target: Wie haben Sie bezahlt?
          meaning: How did you pay?
          answers:
            - target: Bar.
              english: In cash.
            - target: Mit Karte.
              english: By card.
            - target: Per Überweisung.
              english: By bank transfer.
        - target: Heben Sie alle Belege und Nachrichten auf.
          meaning: Keep all the receipts and messages.
    report-sexual-assault:
      intent: report_sexual_assault
      target: Ich bin Opfer eines sexuellen Übergriffs geworden.
      english: I’ve been sexually assaulted.
      responses:
        - target: Sie sind hier sicher. Wir gehen in einen ruhigen Raum.
          meaning: You’re safe here. We’ll go to a quiet room.
        - target: Möchten Sie zuerst ärztlich versorgt werden?
          meaning: Would you like medical care first?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Ich möchte zuerst jemanden anrufen.
              english: I’d like to ring someone first.
    ask-female-officer:
      intent: ask_female_officer
      target: Könnte ich mit einer Polizistin sprechen?
      english: Could I speak to a female officer?
      responses:
        - target: Natürlich, ich hole eine Kollegin.
          meaning: Of course; I’ll get a female colleague.
        - target: Ja, es dauert nur etwas, bis sie hier ist.
          meaning: Yes; it’ll just take her a while to get here.
    ask-interpreter:
      intent: ask_interpreter
      target: Ich brauche einen Dolmetscher.
      english: I need an interpreter.
      responses:
        - target: Welche Sprache sprechen Sie?
          meaning: Which language do you speak?
          answers:
            - target: Englisch.
              english: English.
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Wir fordern einen an, das kann dauern.
          meaning: We’ll request one; it may take a while.
    ask-item-handed-in:
      intent: ask_item_handed_in
      target: Hat jemand {item} abgegeben?
      english: Has anyone handed in {item}?
      slots: {item: my_item_accusative=phone}
      responses:
        - target: Ich sehe mal nach.
          meaning: I’ll have a look.
        - target: Bei uns nicht, fragen Sie im Fundbüro.
          meaning: Not here; ask at lost property.
    report-lost-dog:
      intent: report_lost_dog
      target: Mein Hund ist weggelaufen. Haben Sie ihn gesehen?
      english: My dog has run away. Have you seen it?
      responses:
        - target: Wie sieht er aus?
          meaning: What does it look like?
          answers:
            - target: Hier ist ein Foto.
              english: Here’s a photo.
            - target: Er ist klein.
              english: It’s small.
            - target: Er ist groß.
              english: It’s big.
        - target: Leider nicht. Fragen Sie im Tierheim nach.
          meaning: I’m afraid not. Ask at the animal shelter.
    ask-security-cameras:
      intent: ask_security_cameras
      target: Gibt es hier Überwachungskameras?
      english: Are there security cameras here?
      responses:
        - target: Ja, die Polizei kann die Aufnahmen anfordern.
          meaning: Yes, the police can request the footage.
        - target: Nein, hier nicht.
          meaning: No, not here.
  Details:
    witnesses:
      speakerRole: staff
      target: Gibt es Zeugen?
      english: Are there any witnesses?
      responses:
        - target: Ja, ich habe den Namen und die Telefonnummer.
          meaning: Yes, I have the name and phone number.
        - target: Nicht, dass ich wüsste.
          meaning: Not that I know of.
    state-incident-time:
      intent: state_incident_time
      target: Es ist {day} gegen {time} passiert.
      english: It happened {day} at about {time}.
      slots: {day: past_day, time: clock}
      responses:
        - target: Und wo genau?
          meaning: And where exactly?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
            - target: Ich zeige es Ihnen auf der Karte.
              english: I’ll show you on the map.
        - target: Wir prüfen, ob es Videoaufnahmen gibt.
          meaning: We’ll check whether there’s any footage.
    state-incident-place:
      intent: state_incident_place
      target: Es ist {place} passiert.
      english: It happened {place}.
      slots: {place: near_place}
      responses:
        - target: Wann war das?
          meaning: When was that?
          answers:
            - target: '{day} gegen {time}.'
              english: '{day} at about {time}.'
              slots: {day: past_day, time: clock}
            - target: Gerade eben.
              english: Just now.
        - target: Zeigen Sie mir die Stelle auf dem Plan.
          meaning: Show me the spot on the map.
    describe-item-colour:
      intent: describe_item_colour
      target: Die Farbe ist {colour}.
      english: The colour is {colour}.
      slots: {colour: colour=black}
      responses:
        - target: Gibt es besondere Merkmale?
          meaning: Are there any distinguishing features?
          answers:
            - target: Hier ist ein Foto.
              english: Here’s a photo.
            - target: Mein Name steht darauf.
              english: It has my name on it.
            - target: Nein.
              english: No.
        - target: Gut, das habe ich notiert.
          meaning: Good, I’ve noted that.
    state-bag-contents:
      intent: state_bag_contents
      target: '{item} war darin.'
      english: '{item} was in it.'
      slots: {item: bag_content}
      responses:
        - target: Sonst noch etwas?
          meaning: Anything else?
          answers:
            - target: Ja, auch {item}.
              english: Yes, {item} too.
              slots: {item: bag_content=phone}
            - target: Nein, sonst nichts.
              english: No, nothing else.
        - target: Das nehme ich mit auf.
          meaning: I’ll add that to the report.
    state-item-value:
      intent: state_item_value
      countryCodes: [DE, AT]
      target: Der Wert liegt bei etwa {amount}.
      english: It’s worth about {amount}.
      slots: {amount: euro_sum=200}
      responses:
        - target: Haben Sie einen Kaufbeleg?
          meaning: Do you have proof of purchase?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nur zu Hause.
              english: Only at home.
        - target: Eine Schätzung reicht.
          meaning: An estimate will do.
    state-item-value-francs:
      intent: state_item_value
      countryCodes: [CH]
      target: Der Wert liegt bei etwa {amount}.
      english: It’s worth about {amount}.
      slots: {amount: franc_sum=200}
      responses:
        - target: Haben Sie die Quittung noch?
          meaning: Do you still have the receipt?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nur zu Hause.
              english: Only at home.
        - target: Das schreibe ich so in den Rapport.
          meaning: I’ll put that in the report.
    describe-suspect:
      intent: describe_suspect
      target: Es war ein Mann, etwa {age} Jahre alt.
      english: It was a man of about {age}.
      slots: {age: estimated_age}
      responses:
        - target: Was hatte er an?
          meaning: What was he wearing?
          answers:
            - target: Seine Kleidung war {colour}.
              english: His clothes were {colour}.
              slots: {colour: item_colour}
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Würden Sie ihn wiedererkennen?
          meaning: Would you recognise him?
          answers:
            - target: Ja, ich glaube schon.
              english: Yes, I think so.
            - target: Eher nicht.
              english: Probably not.
    state-suspect-unseen:
      intent: state_suspect_unseen
      target: Ich habe nicht gesehen, wer es war.
      english: I didn’t see who it was.
      responses:
        - target: Dann ist es eine Anzeige gegen unbekannt.
          meaning: Then it’s a report against persons unknown.
        - target: Melden Sie sich, wenn Ihnen noch etwas einfällt.
          meaning: Get in touch if you remember anything else.
    sign-here:
      speakerRole: staff
      target: Bitte durchlesen und hier unterschreiben.
      english: Please read it through and sign here.
      responses:
        - target: Kann mir das jemand übersetzen?
          meaning: Can someone translate it for me?
        - target: Ja, das stimmt so.
          meaning: Yes, that’s correct.
    ask-police-report-copy:
      intent: ask_police_report_copy
      target: Ich brauche eine Kopie der Anzeige für meine Versicherung.
      english: I need a copy of the report for my insurance.
      responses:
        - target: Sie bekommen eine Bestätigung mit dem Aktenzeichen.
          meaning: You’ll get a confirmation with the case number.
        - target: Wir schicken sie Ihnen zu.
          meaning: We’ll send it to you.
  Paperwork:
    ask-form-help:
      intent: ask_form_help
      target: Könnten Sie mir helfen, dieses Formular auszufüllen?
      english: Could you help me fill in this form?
      responses:
        - target: Ja, wir machen das zusammen.
          meaning: Yes, we’ll do it together.
        - target: Einen Moment, ich hole jemanden, der Englisch spricht.
          meaning: One moment, I’ll fetch someone who speaks English.
    ask-contact-if-found:
      intent: ask_contact_if_found
      target: Bitte melden Sie sich bei mir, wenn es gefunden wird.
      english: Please contact me if it’s found.
      responses:
        - target: Wie können wir Sie erreichen?
          meaning: How can we reach you?
          answers:
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
        - target: Ja, wir melden uns dann.
          meaning: Yes, we’ll be in touch if so.
    ask-passport-photos:
      intent: ask_passport_photos
      target: Wo kann ich Passfotos machen lassen?
      english: Where can I get passport photos?
      responses:
        - target: Am Bahnhof gibt es einen Automaten.
          meaning: There’s a booth at the station.
        - target: Beim Fotografen um die Ecke.
          meaning: At the photographer’s round the corner.
  Being stopped:
    papers:
      speakerRole: staff
      target: Polizeikontrolle. Ihren Ausweis, bitte.
      english: Police check. Your ID, please.
      responses:
        - target: Hier ist mein Pass.
          meaning: Here’s my passport.
        - target: Darf ich Ihren Dienstausweis sehen?
          meaning: May I see your police ID?
    ask-reason-stopped:
      intent: ask_reason_stopped
      target: Warum haben Sie mich angehalten?
      english: Why have you stopped me?
      responses:
        - target: Das ist nur eine allgemeine Kontrolle.
          meaning: It’s just a routine check.
        - target: Sie waren zu schnell.
          meaning: You were speeding.
    state-passport-at-hotel:
      intent: state_passport_at_hotel
      target: Mein Pass ist im Hotel.
      english: My passport is at the hotel.
      responses:
        - target: Haben Sie einen anderen Ausweis?
          meaning: Do you have any other ID?
          answers:
            - target: Hier ist mein Führerschein.
              english: Here’s my driving licence.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Dann begleiten wir Sie dorthin.
          meaning: Then we’ll go there with you.
    ask-fine-amount:
      intent: ask_fine_amount
      target: Wie hoch ist die Strafe?
      english: How much is the fine?
      responses:
        - target: Der Betrag steht hier.
          meaning: The amount is shown here.
        - target: Diesmal bleibt es bei einer Ermahnung.
          meaning: It’s only a warning this time.
    ask-lawyer:
      intent: ask_lawyer
      target: Ich möchte einen Anwalt sprechen, bevor ich etwas unterschreibe.
      english: I’d like to speak to a lawyer before I sign anything.
      responses:
        - target: Das ist Ihr Recht, Sie können telefonieren.
          meaning: That’s your right; you can make a call.
        - target: Wir geben Ihnen die Nummer des Anwaltsnotdienstes.
          meaning: We’ll give you the duty lawyers’ number.
