note: >-
  Bring your licence, passport and a credit card in the driver’s name. Ask for an automatic when you book, and photograph every scratch
  before leaving. Say if you will cross a border, and in the cold months check that the car has winter tyres.
countryNotes:
  - countryCodes: [DE]
    text: >-
      Motorways are free for cars, but many city centres require a green emissions sticker. A German hire car usually has no Austrian or
      Swiss vignette.
  - countryCodes: [AT]
    text: >-
      Motorways require a vignette. Cars hired in Austria usually have one, but some tunnels and passes cost extra.
  - countryCodes: [CH]
    text: >-
      Motorways require a vignette, which cars hired in Switzerland usually have. It is not valid in Austria.
sections:
  Collecting:
    licence-and-card:
      speakerRole: staff
      target: Führerschein und Kreditkarte, bitte.
      english: Driving licence and credit card, please.
      responses:
        - target: Bitte schön.
          meaning: Here you are.
        - target: Geht auch eine Debitkarte?
          meaning: Will a debit card do?
    collect-hire-car:
      intent: collect_hire_car
      target: Ich habe ein Auto auf den Namen {name} reserviert.
      english: I’ve booked a car in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Der Wagen steht schon bereit.
          meaning: The car is ready.
        - target: Haben Sie die Buchungsnummer?
          meaning: Do you have the booking number?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
    hire-car:
      intent: hire_car
      target: Ich möchte für {duration} ein Auto mieten.
      english: I’d like to hire a car for {duration}.
      slots: {duration: duration}
      responses:
        - target: Welche Größe soll es sein?
          meaning: What size would you like?
          answers:
            - target: Ein Kleinwagen reicht.
              english: A small car will do.
            - target: Einen Kombi, bitte.
              english: An estate, please.
        - target: Heute ist leider alles vermietet.
          meaning: Everything’s hired out today, I’m afraid.
    ask-automatic-car:
      intent: ask_automatic_car
      target: Haben Sie einen Wagen mit Automatik?
      english: Do you have an automatic?
      responses:
        - target: Ja, gegen Aufpreis.
          meaning: Yes, for an extra charge.
        - target: Nur noch mit Schaltgetriebe.
          meaning: Only manuals are left.
    ask-hire-child-seat:
      intent: ask_hire_child_seat
      target: Ich brauche einen Kindersitz. Mein Kind ist {age}.
      english: I need a child seat. My child is {age}.
      slots: {age: child_age=2}
      responses:
        - target: Wie viel wiegt das Kind?
          meaning: How much does the child weigh?
          answers:
            - target: '{weight}.'
              english: '{weight}.'
              slots: {weight: body_weight}
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Gern, einbauen müssen Sie ihn selbst.
          meaning: Certainly; you have to fit it yourself.
    ask-hand-controls:
      intent: ask_hand_controls
      target: Haben Sie ein Auto mit Handbedienung für Gas und Bremse?
      english: Do you have a car with hand controls?
      responses:
        - target: Nur auf Vorbestellung.
          meaning: Only if booked ahead.
        - target: Ich frage in einer anderen Filiale.
          meaning: I’ll ask another branch.
    present-driving-licence:
      intent: present_driving_licence
      target: Hier ist mein Führerschein.
      english: Here’s my driving licence.
      responses:
        - target: Danke, ich mache kurz eine Kopie.
          meaning: Thanks, I’ll just make a copy.
        - target: Haben Sie auch einen internationalen?
          meaning: Do you have an international permit too?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
    add-second-driver:
      intent: add_second_driver
      target: Kann ich einen zweiten Fahrer eintragen lassen?
      english: Can I add a second driver?
      responses:
        - target: Ja, das kostet pro Tag extra.
          meaning: Yes, there’s a daily charge.
        - target: Die Person muss mit Führerschein herkommen.
          meaning: They have to come here with their licence.
  Insurance and rules:
    full-cover:
      speakerRole: staff
      target: Möchten Sie Vollkasko ohne Selbstbeteiligung?
      english: Would you like full cover with no excess?
      responses:
        - target: Was kostet das pro Tag?
          meaning: How much is that per day?
        - target: Nein danke, ich bin schon versichert.
          meaning: No thanks, I’m already insured.
    ask-insurance-cover:
      intent: ask_insurance_cover
      target: Was deckt die Versicherung ab?
      english: What does the insurance cover?
      responses:
        - target: Unfall und Diebstahl, aber nicht Reifen und Glas.
          meaning: Accidents and theft, but not tyres or glass.
        - target: Nur Schäden, die Sie bei anderen verursachen.
          meaning: Only damage that you cause to others.
    ask-insurance-excess:
      intent: ask_insurance_excess
      target: Wie hoch ist die Selbstbeteiligung?
      english: How much is the excess?
      responses:
        - countryCodes: [DE, AT]
          target: Tausend Euro pro Schaden.
          meaning: A thousand euros per claim.
        - target: In Ihrem Tarif gibt es keine.
          meaning: There’s none on your rate.
        - countryCodes: [CH]
          target: Tausend Franken pro Schaden.
          meaning: A thousand francs per claim.
    decline-extra-insurance:
      intent: decline_extra_insurance
      target: Ich möchte keine Zusatzversicherung.
      english: I don’t want any extra insurance.
      responses:
        - target: In Ordnung, dann hier unterschreiben.
          meaning: All right, sign here then.
        - target: Dann ist die Kaution höher.
          meaning: Then the deposit is higher.
    ask-hire-deposit:
      intent: ask_hire_deposit
      target: Wie hoch ist die Kaution?
      english: How much is the deposit?
      responses:
        - countryCodes: [DE, AT]
          target: Wir reservieren fünfhundert Euro auf Ihrer Karte.
          meaning: We hold five hundred euros on your card.
        - target: Das hängt vom Wagen ab.
          meaning: That depends on the car.
        - countryCodes: [CH]
          target: Wir reservieren fünfhundert Franken auf Ihrer Karte.
          meaning: We hold five hundred francs on your card.
    ask-cross-border:
      intent: ask_cross_border
      target: Darf ich damit über die Grenze fahren?
      english: Can I drive it across the border?
      responses:
        - target: Ja, ich trage es in den Vertrag ein.
          meaning: Yes, I’ll put it in the contract.
        - target: Mit diesem Modell leider nicht.
          meaning: Not with this model, I’m afraid.
    has-vignette:
      countryCodes: [AT, CH]
      target: Hat das Auto eine Vignette?
      english: Does the car have a motorway vignette?
      responses:
        - target: Ja, aber nur für das Inland.
          meaning: Yes, but only for this country.
        - target: Nein, die müssen Sie vor der Autobahn kaufen.
          meaning: No, you have to buy one before the motorway.
    has-emissions-sticker:
      countryCodes: [DE]
      target: Hat das Auto eine grüne Umweltplakette?
      english: Does the car have a green emissions sticker?
      responses:
        - target: Ja, an der Windschutzscheibe.
          meaning: Yes, on the windscreen.
        - target: Ich schaue gleich nach.
          meaning: I’ll check right away.
    winter-tyres:
      target: Sind Winterreifen drauf?
      english: Does it have winter tyres?
      responses:
        - target: Ja, und Ketten können Sie dazumieten.
          meaning: Yes, and you can hire chains too.
        - target: Nein, das sind Sommerreifen.
          meaning: No, those are summer tyres.
  The car:
    ask-fuel-type:
      intent: ask_fuel_type
      target: Was muss ich tanken?
      english: What fuel does it take?
      responses:
        - target: Super, also Benzin.
          meaning: Super, which is petrol.
        - target: Diesel, das steht auch im Tankdeckel.
          meaning: Diesel; it says so inside the fuel flap too.
    ask-return-full:
      intent: ask_return_full
      target: Muss ich den Wagen vollgetankt zurückgeben?
      english: Do I have to return the car with a full tank?
      responses:
        - target: Ja, sonst berechnen wir das Tanken.
          meaning: Yes, or we charge for refuelling.
        - target: Nein, die Tankfüllung ist schon bezahlt.
          meaning: No, the tank is already paid for.
    note-existing-damage:
      intent: note_existing_damage
      target: Hier ist ein Kratzer. Bitte notieren Sie das.
      english: There’s a scratch here. Please note it down.
      responses:
        - target: Ich trage ihn ins Protokoll ein.
          meaning: I’ll add it to the report.
        - target: Der ist schon vermerkt.
          meaning: That’s already recorded.
    ask-breakdown-number:
      intent: ask_breakdown_number
      target: Wen rufe ich bei einer Panne an?
      english: Who do I call if it breaks down?
      responses:
        - target: Die Nummer steht im Mietvertrag.
          meaning: The number’s in the hire agreement.
        - target: Uns, wir sind immer erreichbar.
          meaning: Us; you can reach us at any time.
  Returning:
    return-time:
      speakerRole: staff
      target: Wann bringen Sie den Wagen zurück?
      english: When will you bring the car back?
      responses:
        - target: '{day} um {time}.'
          meaning: '{day} at {time}.'
          slots: {day: on_day, time: clock}
        - target: Geht das auch nachts?
          meaning: Can I do that at night too?
    ask-where-return-car:
      intent: ask_where_return_car
      target: Wo gebe ich das Auto zurück?
      english: Where do I return the car?
      responses:
        - target: Folgen Sie den Schildern zur Mietwagenrückgabe.
          meaning: Follow the signs for hire car returns.
        - target: Hier auf dem Hof, der Schlüssel kommt in den Kasten.
          meaning: Here in the yard; the key goes in the box.
    filled-up:
      speakerRole: staff
      target: Haben Sie vollgetankt?
      english: Have you filled up?
      responses:
        - target: Ja, hier ist der Beleg.
          meaning: Yes, here’s the receipt.
        - target: Nein, dafür war keine Zeit.
          meaning: No, there wasn’t time.
    dispute-car-damage:
      intent: dispute_car_damage
      target: Dieser Schaden war schon vorher da.
      english: That damage was already there.
      responses:
        - target: Haben Sie ein Foto davon?
          meaning: Do you have a photo of it?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Stimmt, er steht im Protokoll.
          meaning: You’re right, it’s in the report.
