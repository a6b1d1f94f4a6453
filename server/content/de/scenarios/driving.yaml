note: >-
  At most petrol stations you fill up yourself and then give the pump number at the till; “Super” and “Bleifrei” are petrol. When motorway
  traffic slows to a crawl, leave a lane for emergency vehicles between the leftmost lane and the next. At unmarked junctions, traffic from
  the right has priority.
countryNotes:
  - countryCodes: [DE]
    text: >-
      Cars pay no motorway toll. An Umweltzone requires a green emissions sticker, on foreign cars too.
  - countryCodes: [AT]
    text: >-
      Buy a vignette before joining a motorway or expressway. Some tunnels and passes charge a separate toll, and a Kurzparkzone limits
      parking.
  - countryCodes: [CH]
    text: >-
      Motorways, signed in green, require an annual vignette. Blue parking bays need a parking disc, and yellow ones are private. Speeding
      fines are very high.
sections:
  Fuel:
    which-pump:
      speakerRole: staff
      target: Welche Säule hatten Sie?
      english: Which pump were you at?
      responses:
        - target: Nummer {number}.
          meaning: Number {number}.
          slots: {number: number}
        - target: Das Auto da vorne.
          meaning: That car over there.
    ask-petrol-station:
      intent: ask_petrol_station
      target: Wo ist die nächste Tankstelle?
      english: Where’s the nearest petrol station?
      responses:
        - target: Am Ortsausgang rechts.
          meaning: On the right as you leave town.
        - target: Erst an der Autobahn.
          meaning: Not until the motorway.
    fill-up-petrol:
      intent: fill_up_petrol
      target: Bitte mit Benzin volltanken.
      english: Fill it up with petrol, please.
      responses:
        - target: Hier ist Selbstbedienung.
          meaning: It’s self-service here.
        - target: Gern, machen Sie bitte den Tank auf.
          meaning: Certainly; open the fuel flap, please.
    buy-diesel:
      intent: buy_diesel
      target: Bitte mit Diesel volltanken.
      english: Fill it up with diesel, please.
      responses:
        - target: Diesel gibt es an der Säule daneben.
          meaning: Diesel is at the next pump.
        - target: Bitte selbst tanken und drinnen zahlen.
          meaning: Please fill up yourself and pay inside.
    pay-for-pump:
      intent: pay_for_pump
      target: Säule {number}, bitte.
      english: Pump number {number}, please.
      slots: {number: number}
      responses:
        - target: Zweiundsechzig vierzig.
          meaning: Sixty-two forty.
        - target: Bar oder mit Karte?
          meaning: Cash or card?
          answers:
            - target: Bar, bitte.
              english: Cash, please.
            - target: Mit Karte, bitte.
              english: By card, please.
    ask-ev-charger:
      intent: ask_ev_charger
      target: Wo kann ich ein Elektroauto laden?
      english: Where can I charge an electric car?
      responses:
        - target: Beim Supermarkt stehen Ladesäulen.
          meaning: There are chargers at the supermarket.
        - target: Der nächste Schnelllader ist an der Autobahn.
          meaning: The nearest rapid charger is on the motorway.
    report-wrong-fuel:
      intent: report_wrong_fuel
      target: Ich habe den falschen Kraftstoff getankt.
      english: I’ve put in the wrong fuel.
      responses:
        - target: Auf keinen Fall den Motor starten!
          meaning: Don’t start the engine, whatever you do!
        - target: Ich rufe den Pannendienst, das muss abgepumpt werden.
          meaning: I’ll call the breakdown service; it has to be drained.
  Roads and parking:
    ask-road-to:
      intent: ask_road_to
      target: Ist das die Straße {destination}?
      english: Is this the road {destination}?
      slots: {destination: to_city}
      responses:
        - target: Ja, immer geradeaus.
          meaning: Yes, keep straight on.
        - target: Nein, Sie müssen wenden.
          meaning: No, you need to turn round.
    ask-toll-payment:
      intent: ask_toll_payment
      target: Wie bezahle ich die Maut?
      english: How do I pay the toll?
      responses:
        - countryCodes: [DE]
          target: Für Autos ist die Autobahn kostenlos.
          meaning: The motorway is free for cars.
        - countryCodes: [AT, CH]
          target: Für die Autobahn brauchen Sie eine Vignette.
          meaning: You need a vignette for the motorway.
        - target: Direkt an der Schranke.
          meaning: Right at the barrier.
    buy-vignette-austria:
      answerInput: price
      countryCodes: [AT]
      target: Eine Vignette für zehn Tage, bitte.
      english: A ten-day vignette, please.
      responses:
        - target: Wie ist Ihr Kennzeichen?
          meaning: What’s your registration number?
          answers:
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
            - target: Hier ist ein Foto.
              english: Here’s a photo.
        - target: Die bekommen Sie am Automaten.
          meaning: You can get one from the machine.
    buy-vignette-switzerland:
      answerInput: price
      countryCodes: [CH]
      target: Eine Autobahnvignette, bitte.
      english: A motorway vignette, please.
      responses:
        - target: Gern, die gibt es nur für das ganze Jahr.
          meaning: Certainly; they only come for the whole year.
        - target: Sie können sie auch online kaufen.
          meaning: You can buy it online too.
    ask-restricted-zone:
      intent: ask_restricted_zone
      target: Darf ich mit dem Auto ins Zentrum fahren?
      english: Am I allowed to drive into the centre?
      responses:
        - countryCodes: [DE]
          target: Nur mit grüner Umweltplakette.
          meaning: Only with a green emissions sticker.
        - target: Die Altstadt ist für Autos gesperrt.
          meaning: The old town is closed to cars.
        - target: Ja, aber Parkplätze sind knapp.
          meaning: Yes, but parking is scarce.
    no-parking:
      speakerRole: staff
      target: Hier können Sie nicht stehen bleiben.
      english: You can’t stop here.
      responses:
        - target: Ich lade nur kurz aus.
          meaning: I’m just unloading.
        - target: Wo ist das nächste Parkhaus?
          meaning: Where’s the nearest car park?
    ask-park-here:
      intent: ask_park_here
      target: Darf ich hier parken?
      english: Can I park here?
      responses:
        - target: Ja, mit Parkscheibe.
          meaning: Yes, with a parking disc.
        - target: Nein, das ist nur für Anwohner.
          meaning: No, it’s for residents only.
    ask-parking-payment:
      intent: ask_parking_payment
      target: Wo bezahle ich fürs Parken?
      english: Where do I pay for parking?
      responses:
        - target: Am Automaten dort oder per App.
          meaning: At the machine there, or by app.
        - target: Heute ist es gratis.
          meaning: It’s free today.
    ask-disabled-parking:
      intent: ask_disabled_parking
      target: Gibt es einen Behindertenparkplatz?
      english: Is there a disabled parking space?
      responses:
        - target: Ja, direkt am Eingang.
          meaning: Yes, right by the entrance.
        - target: Nur im Parkhaus.
          meaning: Only in the multi-storey.
    pass-open:
      target: Ist der Pass offen?
      english: Is the mountain pass open?
      responses:
        - target: Ja, aber nur mit Schneeketten.
          meaning: Yes, but only with snow chains.
        - target: Nein, der ist gesperrt.
          meaning: No, it’s closed.
    ask-road-open:
      intent: ask_road_open
      target: Ist die Straße offen?
      english: Is the road open?
      responses:
        - target: Ja, Sie kommen durch.
          meaning: Yes, you can get through.
        - target: Nein, sie ist gesperrt. Folgen Sie der Umleitung.
          meaning: No, it’s closed. Follow the diversion.
    ask-snow-chains:
      intent: ask_snow_chains
      target: Brauche ich Schneeketten?
      english: Do I need snow chains?
      responses:
        - target: Ja, die sind dort heute Pflicht.
          meaning: Yes, they’re compulsory there today.
        - target: Nein, Winterreifen reichen.
          meaning: No, winter tyres are enough.
  Breakdowns and accidents:
    where-is-car:
      speakerRole: staff
      target: Wo steht Ihr Fahrzeug?
      english: Where is your vehicle?
      responses:
        - target: Auf dem Seitenstreifen der Autobahn.
          meaning: On the motorway hard shoulder.
        - target: Ich schicke Ihnen den Standort.
          meaning: I’ll send you the location.
    report-breakdown:
      intent: report_breakdown
      target: Ich habe eine Autopanne.
      english: My car has broken down.
      responses:
        - target: Wir schicken den Pannendienst.
          meaning: We’ll send the breakdown service.
        - target: Springt der Motor noch an?
          meaning: Does the engine still start?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
    report-flat-tyre:
      intent: report_flat_tyre
      target: Ich habe einen platten Reifen.
      english: I have a flat tyre.
      responses:
        - target: Haben Sie ein Ersatzrad?
          meaning: Do you have a spare wheel?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Den können wir gleich wechseln.
          meaning: We can change it right away.
    report-flat-battery:
      intent: report_flat_battery
      target: Die Autobatterie ist leer.
      english: The car battery is flat.
      responses:
        - target: Ich gebe Ihnen Starthilfe.
          meaning: I’ll give you a jump start.
        - target: Ich habe leider kein Kabel.
          meaning: I don’t have any leads, I’m afraid.
    report-car-part-fault:
      intent: report_car_part_fault
      target: Es gibt ein Problem mit {part}.
      english: There’s a problem with {part}.
      slots: {part: with_car_part}
      responses:
        - target: Ich sehe es mir gleich an.
          meaning: I’ll look at it right away.
        - target: Dafür müssen Sie in eine Werkstatt.
          meaning: You’ll need to go to a garage for that.
    report-minor-collision:
      intent: report_minor_collision
      target: Ich hatte einen Autounfall. Niemand ist verletzt.
      english: I’ve had a car accident. Nobody is hurt.
      responses:
        - target: Sichern Sie die Unfallstelle und machen Sie Fotos.
          meaning: Make the scene safe and take photos.
        - target: Ist es ein Mietwagen?
          meaning: Is it a hire car?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein, mein eigener.
              english: No, my own.
    ask-driver-details:
      intent: ask_driver_details
      target: Geben Sie mir bitte Ihren Namen und Ihre Versicherungsdaten?
      english: May I have your name and insurance details?
      responses:
        - target: Ja, füllen wir den Unfallbericht aus.
          meaning: Yes, let’s fill in the accident report.
        - target: Ich möchte lieber die Polizei rufen.
          meaning: I’d rather call the police.
    report-car-towed:
      intent: report_car_towed
      target: Ich glaube, mein Auto wurde abgeschleppt.
      english: I think my car has been towed away.
      responses:
        - target: Wie lautet das Kennzeichen?
          meaning: What’s the registration number?
          answers:
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
            - target: Es steht auf dem Schlüssel.
              english: It’s on the key.
        - target: Die Polizei kann Ihnen sagen, wo es steht.
          meaning: The police can tell you where it is.
    ask-move-car:
      intent: ask_move_car
      target: Könnten Sie Ihr Auto wegfahren? Ich komme nicht raus.
      english: Could you move your car? I can’t get out.
      responses:
        - target: Entschuldigung, ich fahre sofort weg.
          meaning: Sorry, I’ll move right away.
        - target: Das ist nicht mein Auto.
          meaning: That isn’t my car.
    report-keys-locked-in:
      intent: report_keys_locked_in
      target: Ich habe den Schlüssel im Auto eingeschlossen.
      english: I’ve locked the keys in the car.
      responses:
        - target: Ich rufe den Pannendienst.
          meaning: I’ll call the breakdown service.
        - target: Ist ein Kind oder ein Tier im Auto?
          meaning: Is there a child or an animal in the car?
          answers:
            - target: Ja, bitte schnell!
              english: Yes, please hurry!
            - target: Nein, niemand.
              english: No, nobody.
