note: >-
  Drive on the right, and give way to traffic from the right unless signs say otherwise. Look for cyclists before every turn and before
  opening a door. You fill the tank yourself, and a park and ride is often easier than the centre.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Many parking machines ask for your number plate, and camera cars check it. Most motorways have a daytime limit of 100 km/h. The
      breakdown service is the ANWB Wegenwacht.
  - countryCodes: [BE]
    text: >-
      Antwerp, Ghent and Brussels have low-emission zones, and a foreign car may need registering online: check before you go. In a blue
      zone, display a parking disc.
sections:
  Fuel and charging:
    ask-petrol-station:
      intent: ask_petrol_station
      target: Waar is het dichtstbijzijnde tankstation?
      english: Where’s the nearest petrol station?
      responses:
        - target: Twee kilometer verderop.
          meaning: Two kilometres further on.
        - target: Bij de oprit van de snelweg.
          meaning: By the motorway slip road.
    fill-up-petrol:
      intent: fill_up_petrol
      target: Voltanken met benzine, alstublieft.
      english: Fill it up with petrol, please.
      responses:
        - target: U moet hier zelf tanken.
          meaning: It’s self-service here.
        - target: Vijfennegentig of achtennegentig?
          meaning: Ninety-five or ninety-eight?
          answers:
            - target: Vijfennegentig.
              english: Ninety-five.
            - target: Achtennegentig.
              english: Ninety-eight.
    buy-diesel:
      intent: buy_diesel
      target: Voltanken met diesel, alstublieft.
      english: Fill it up with diesel, please.
      responses:
        - target: Het is zelfbediening, maar ik help u wel.
          meaning: It’s self-service, but I’ll help you.
        - target: Diesel is bij de volgende pomp.
          meaning: Diesel’s at the next pump.
    which-pump:
      speakerRole: staff
      target: Bij welke pomp staat u?
      english: Which pump are you at?
      responses:
        - target: Bij nummer {number}.
          meaning: At number {number}.
          slots: {number: number=4}
        - target: Ik heb niet getankt.
          meaning: I didn’t get any fuel.
    pay-for-pump:
      intent: pay_for_pump
      target: Pomp {number}, alstublieft.
      english: Pump number {number}, please.
      slots: {number: number=4}
      responses:
        - target: Dat is zestig euro.
          meaning: That’s sixty euros.
        - target: Wilt u de bon?
          meaning: Would you like the receipt?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
    ask-ev-charger:
      intent: ask_ev_charger
      target: Waar kan ik een elektrische auto opladen?
      english: Where can I charge an electric car?
      responses:
        - target: Om de hoek staat een laadpaal.
          meaning: There’s a charger round the corner.
        - target: Langs de snelweg staan snelladers.
          meaning: There are fast chargers along the motorway.
  On the road:
    ask-road-to:
      intent: ask_road_to
      target: Is dit de weg naar {city}?
      english: Is this the road to {city}?
      slots: {city: town}
      responses:
        - target: Ja, blijf de borden volgen.
          meaning: Yes, keep following the signs.
        - target: Nee, u moet keren.
          meaning: No, you need to turn round.
    ask-toll-payment:
      intent: ask_toll_payment
      target: Hoe betaal ik de tol?
      english: How do I pay the toll?
      responses:
        - target: Bij de slagboom, met uw kaart.
          meaning: At the barrier, by card.
        - countryCodes: [NL]
          target: Online, met uw kenteken.
          meaning: Online, using your registration number.
        - target: Deze weg is tolvrij.
          meaning: There’s no toll on this road.
    ask-restricted-zone:
      intent: ask_restricted_zone
      target: Mag ik met de auto het centrum in?
      english: Am I allowed to drive into the centre?
      responses:
        - target: Nee, het centrum is autovrij.
          meaning: No, the centre is car-free.
        - countryCodes: [NL]
          target: Niet met een oude diesel, het is een milieuzone.
          meaning: Not in an old diesel, it’s a low-emission zone.
        - countryCodes: [BE]
          target: Controleer eerst of uw auto de lage-emissiezone in mag.
          meaning: Check first that your car is allowed in the low-emission zone.
    breath-test:
      speakerRole: staff
      target: Alcoholcontrole, wilt u even blazen?
      english: Breath test. Would you blow, please?
      responses:
        - target: Ja, natuurlijk.
          meaning: Yes, of course.
        - target: Kunt u voordoen hoe het moet?
          meaning: Can you show me how?
    ask-road-open:
      intent: ask_road_open
      target: Is de weg open?
      english: Is the road open?
      responses:
        - target: Ja, u kunt gewoon doorrijden.
          meaning: Yes, you can drive straight through.
        - target: Nee, volg de omleiding.
          meaning: No, follow the diversion.
    ask-snow-chains:
      intent: ask_snow_chains
      target: Heb ik sneeuwkettingen nodig?
      english: Do I need snow chains?
      responses:
        - target: Nee, die heeft u hier niet nodig.
          meaning: No, you don’t need them here.
        - target: Alleen als u naar de Alpen rijdt.
          meaning: Only if you’re driving to the Alps.
  Parking:
    ask-park-here:
      intent: ask_park_here
      target: Mag ik hier parkeren?
      english: Can I park here?
      responses:
        - target: Ja, maar het is betaald parkeren.
          meaning: Yes, but you have to pay.
        - target: Nee, alleen met een vergunning.
          meaning: No, only with a permit.
    ask-parking-payment:
      intent: ask_parking_payment
      target: Waar betaal ik voor het parkeren?
      english: Where do I pay for parking?
      responses:
        - countryCodes: [BE]
          target: Bij de automaat, met uw nummerplaat.
          meaning: At the machine, using your registration number.
        - target: Bij het uitrijden.
          meaning: As you drive out.
        - countryCodes: [NL]
          target: Bij de automaat, met uw kenteken.
          meaning: At the machine, using your registration number.
    ask-disabled-parking:
      intent: ask_disabled_parking
      target: Is er een gehandicaptenparkeerplaats?
      english: Is there a disabled parking space?
      responses:
        - target: Ja, naast de ingang.
          meaning: Yes, next to the entrance.
        - target: Die zijn allemaal bezet.
          meaning: They’re all taken.
    park-and-ride:
      target: Kan ik buiten het centrum parkeren en met het openbaar vervoer verder?
      english: Can I park outside the centre and go on by public transport?
      responses:
        - target: Ja, langs de ring zijn grote parkeerterreinen.
          meaning: Yes, there are big car parks along the ring road.
        - target: U kunt het beste bij het station parkeren.
          meaning: You’re best off parking at the station.
    cannot-stop-here:
      speakerRole: staff
      target: U mag hier niet staan.
      english: You can’t stop here.
      responses:
        - target: Sorry, ik rijd meteen weg.
          meaning: Sorry, I’ll move right away.
        - target: Waar mag het wel?
          meaning: Where can I stop, then?
    report-car-towed:
      intent: report_car_towed
      target: Ik denk dat mijn auto is weggesleept.
      english: I think my car has been towed away.
      responses:
        - countryCodes: [BE]
          target: Wat is uw nummerplaat?
          meaning: What’s your registration number?
          answers:
            - target: Ik schrijf het op.
              english: I’ll write it down.
            - target: Het staat op de sleutel.
              english: It’s on the key.
        - target: Bel de politie, die kan het nakijken.
          meaning: Ring the police, they can check.
        - countryCodes: [NL]
          target: Wat is uw kenteken?
          meaning: What’s your registration number?
          answers:
            - target: Ik schrijf het op.
              english: I’ll write it down.
            - target: Het staat op de sleutel.
              english: It’s on the key.
    ask-move-car:
      intent: ask_move_car
      target: Kunt u uw auto verplaatsen? Ik kan er niet uit.
      english: Could you move your car? I can’t get out.
      responses:
        - target: Sorry, ik zet hem meteen weg.
          meaning: Sorry, I’ll move it right away.
        - target: Dat is mijn auto niet.
          meaning: That isn’t my car.
  Breakdowns:
    report-breakdown:
      intent: report_breakdown
      target: Ik heb autopech.
      english: My car has broken down.
      responses:
        - target: Waar staat u?
          meaning: Where are you?
          answers:
            - target: Op de snelweg naar {city}.
              english: On the motorway to {city}.
              slots: {city: town}
            - target: Vlak bij {place}.
              english: Near {place}.
              slots: {place: place}
        - target: Wacht op een veilige plek, achter de vangrail.
          meaning: Wait somewhere safe, behind the crash barrier.
    report-flat-tyre:
      intent: report_flat_tyre
      target: Mijn auto heeft een lekke band.
      english: My car has a flat tyre.
      responses:
        - target: Heeft u een reservewiel?
          meaning: Do you have a spare wheel?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Ik stuur de pechhulp.
          meaning: I’ll send the breakdown service.
    report-flat-battery:
      intent: report_flat_battery
      target: De accu van de auto is leeg.
      english: The car battery is flat.
      responses:
        - target: Ik heb startkabels.
          meaning: I have jump leads.
        - target: Dan moet u de pechhulp bellen.
          meaning: You’ll have to ring the breakdown service.
    report-car-part-fault:
      intent: report_car_part_fault
      target: Er is een probleem met {part}.
      english: There’s a problem with {part}.
      slots: {part: car_part}
      responses:
        - target: Ik kijk er even naar.
          meaning: I’ll take a look.
        - target: Dat kan ik vandaag niet repareren.
          meaning: I can’t repair that today.
    report-wrong-fuel:
      intent: report_wrong_fuel
      target: Ik heb de verkeerde brandstof getankt.
      english: I’ve put in the wrong fuel.
      responses:
        - target: Start de motor niet.
          meaning: Don’t start the engine.
        - target: Heeft u er al mee gereden?
          meaning: Have you driven it since?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    report-minor-collision:
      intent: report_minor_collision
      target: Ik heb een aanrijding gehad. Er is niemand gewond.
      english: I’ve had a car accident. Nobody is hurt.
      responses:
        - target: Vul samen het Europese schadeformulier in.
          meaning: Fill in the European accident statement together.
        - target: Kan de auto nog rijden?
          meaning: Can the car still be driven?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    ask-driver-details:
      intent: ask_driver_details
      target: Mag ik uw naam en verzekeringsgegevens?
      english: May I have your name and insurance details?
      responses:
        - target: Ja, ik pak de papieren.
          meaning: Yes, I’ll get the papers.
        - target: Ik wil liever de politie erbij.
          meaning: I’d rather call the police.
    report-keys-locked-in:
      intent: report_keys_locked_in
      target: De auto zit op slot en de sleutels liggen erin.
      english: I’ve locked the keys in the car.
      responses:
        - target: Heeft u een reservesleutel?
          meaning: Do you have a spare key?
          answers:
            - target: Ja, maar niet bij me.
              english: Yes, but not with me.
            - target: Nee.
              english: No.
        - target: Ik bel de pechhulp voor u.
          meaning: I’ll ring the breakdown service for you.
