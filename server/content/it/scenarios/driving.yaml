note: >-
  Drive on the right. “Benzina” or “senza piombo” is petrol, and “gasolio” is diesel. After a collision, both drivers fill in the European
  accident form, the “constatazione amichevole”.
countryNotes:
  - countryCodes: [IT]
    text: >-
      Cameras fine cars that enter a town’s restricted zone, the ZTL. At motorway tolls avoid the yellow Telepass lanes. Fuel costs more at
      a pump marked “servito”; blue parking lines mean pay, and yellow ones reserved.
  - countryCodes: [CH]
    text: >-
      Motorways need a vignette, sold at the border, at petrol stations and online. Headlights must be on by day. A car park is often a
      “posteggio”; blue parking lines need a parking disc, and white ones usually a meter.
sections:
  Fuel:
    ask-petrol-station:
      intent: ask_petrol_station
      target: Dov’è il distributore più vicino?
      english: Where’s the nearest petrol station?
      responses:
        - target: Dopo la rotonda, sulla destra.
          meaning: After the roundabout, on the right.
        - target: A cinque chilometri da qui.
          meaning: Five kilometres from here.
    how-much-fuel:
      speakerRole: staff
      target: Quanto le metto?
      english: How much shall I put in?
      responses:
        - target: Il pieno, grazie.
          meaning: Fill it up, please.
        - countryCodes: [IT]
          target: '{amount}, grazie.'
          meaning: '{amount}, please.'
          slots: {amount: euro_amount=50}
        - countryCodes: [CH]
          target: '{amount}, per favore.'
          meaning: '{amount}, please.'
          slots: {amount: franc_amount=50}
    fill-up-petrol:
      intent: fill_up_petrol
      answerInput: price
      target: Il pieno di benzina, per favore.
      english: Fill it up with petrol, please.
      responses:
        - target: Subito, apra lo sportellino.
          meaning: Right away. Open the fuel flap.
        - target: Qui è fai da te.
          meaning: It’s self-service here.
    buy-diesel:
      intent: buy_diesel
      answerInput: price
      target: Il pieno di gasolio, per favore.
      english: Fill it up with diesel, please.
      responses:
        - target: Normale o speciale?
          meaning: Regular or premium?
          answers:
            - target: Normale, grazie.
              english: Regular, please.
            - target: Speciale, grazie.
              english: Premium, please.
        - target: Si sposti all’altra pompa.
          meaning: Move to the other pump.
    pay-for-pump:
      intent: pay_for_pump
      target: Pompa numero {number}, per favore.
      english: Pump number {number}, please.
      slots: {number: number=4}
      responses:
        - target: Sono sessantadue e dieci.
          meaning: That’s sixty-two ten.
        - target: Carta o contanti?
          meaning: Card or cash?
          answers:
            - target: Con la carta.
              english: By card.
            - target: In contanti.
              english: In cash.
    ask-ev-charger:
      intent: ask_ev_charger
      target: Dove posso ricaricare un’auto elettrica?
      english: Where can I charge an electric car?
      responses:
        - target: C’è una colonnina nel parcheggio.
          meaning: There’s a charger in the car park.
        - target: In paese non ce ne sono.
          meaning: There aren’t any in the village.
  On the road:
    ask-road-to:
      intent: ask_road_to
      target: È questa la strada {destination}?
      english: Is this the road {destination}?
      slots: {destination: to_city}
      responses:
        - target: Sì, sempre dritto.
          meaning: Yes, straight on.
        - target: No, deve tornare indietro.
          meaning: No, you need to turn back.
    ask-toll-payment:
      intent: ask_toll_payment
      target: Come si paga il pedaggio?
      english: How do I pay the toll?
      responses:
        - countryCodes: [IT]
          target: Prenda il biglietto e paghi all’uscita.
          meaning: Take a ticket and pay at the exit.
        - countryCodes: [IT]
          target: Al casello, con la carta o in contanti.
          meaning: At the toll booth, by card or in cash.
        - countryCodes: [CH]
          target: Non ci sono caselli, serve la vignetta.
          meaning: There are no toll booths. You need the vignette.
        - countryCodes: [CH]
          target: Compri la vignetta al distributore.
          meaning: Buy the vignette at a petrol station.
    buy-motorway-vignette:
      answerInput: price
      countryCodes: [CH]
      target: Una vignetta per l’autostrada, per favore.
      english: A motorway vignette, please.
      responses:
        - target: Ecco, va attaccata al parabrezza.
          meaning: Here. It has to be stuck on the windscreen.
        - target: Le ho finite, la compri online.
          meaning: I’ve run out. Buy it online.
    ask-restricted-zone:
      intent: ask_restricted_zone
      target: Posso entrare in centro con la macchina?
      english: Am I allowed to drive into the centre?
      responses:
        - target: No, è zona a traffico limitato.
          meaning: No, it’s a restricted traffic zone.
        - target: Sì, ma non nella zona pedonale.
          meaning: Yes, but not in the pedestrian area.
    licence-and-registration:
      speakerRole: staff
      countryCodes: [IT]
      target: Patente e libretto, prego.
      english: Licence and registration, please.
      responses:
        - target: Eccoli.
          meaning: Here they are.
        - target: È un’auto a noleggio, ecco il contratto.
          meaning: It’s a hire car. Here’s the agreement.
    road-is-closed:
      speakerRole: staff
      target: La strada è chiusa, deve tornare indietro.
      english: The road is closed. You need to turn back.
      responses:
        - target: C’è un’altra strada?
          meaning: Is there another way?
        - target: Quando riapre?
          meaning: When does it reopen?
    ask-road-open:
      intent: ask_road_open
      target: La strada è aperta?
      english: Is the road open?
      responses:
        - target: Sì, si passa.
          meaning: Yes, you can get through.
        - target: No, è chiusa. Segua la deviazione.
          meaning: No, it’s closed. Follow the diversion.
    ask-snow-chains:
      intent: ask_snow_chains
      target: Servono le catene da neve?
      english: Do I need snow chains?
      responses:
        - target: Sì, catene o gomme invernali.
          meaning: Yes, chains or winter tyres.
        - target: Oggi no, ma le tenga in macchina.
          meaning: Not today, but keep them in the car.
  Parking:
    ask-park-here:
      intent: ask_park_here
      target: Posso parcheggiare qui?
      english: Can I park here?
      responses:
        - target: Sì, ma è a pagamento.
          meaning: Yes, but you have to pay.
        - target: Sì, con il disco orario.
          meaning: Yes, with a parking disc.
        - target: No, è per i residenti.
          meaning: No, it’s for residents.
    ask-parking-payment:
      intent: ask_parking_payment
      target: Dove si paga il parcheggio?
      english: Where do I pay for parking?
      responses:
        - target: Al parchimetro, serve la targa.
          meaning: At the meter. You need your registration number.
        - target: Alla cassa, prima di riprendere l’auto.
          meaning: At the pay station, before collecting the car.
    ask-disabled-parking:
      intent: ask_disabled_parking
      target: C’è un posto auto per disabili?
      english: Is there a disabled parking space?
      responses:
        - target: Sì, esponga il contrassegno.
          meaning: Yes, display your badge.
        - target: Sono tutti occupati.
          meaning: They’re all taken.
    how-long-parking:
      speakerRole: staff
      target: Quanto si ferma?
      english: How long are you staying?
      responses:
        - target: Circa {hours}.
          meaning: About {hours}.
          slots: {hours: hour_count=2}
        - target: Fino a domani.
          meaning: Until tomorrow.
    report-car-towed:
      intent: report_car_towed
      target: Credo che mi abbiano rimosso l’auto.
      english: I think my car has been towed away.
      responses:
        - target: Mi dice la targa?
          meaning: What’s the registration number?
          answers:
            - target: Gliela scrivo.
              english: I’ll write it down.
            - target: È sul portachiavi.
              english: It’s on the key ring.
        - countryCodes: [IT]
          target: Chiami la polizia locale.
          meaning: Call the local police.
        - countryCodes: [CH]
          target: Chiami la polizia comunale.
          meaning: Call the municipal police.
    ask-move-car:
      intent: ask_move_car
      target: Può spostare la macchina? Non riesco a uscire.
      english: Could you move your car? I can’t get out.
      responses:
        - target: Mi scusi, la sposto subito.
          meaning: Sorry, I’ll move it right away.
        - target: Non è la mia.
          meaning: It isn’t mine.
  Breakdowns and accidents:
    report-breakdown:
      intent: report_breakdown
      target: Ho la macchina in panne.
      english: My car has broken down.
      responses:
        - target: Dove si trova?
          meaning: Where are you?
          answers:
            - target: In autostrada.
              english: On the motorway.
            - target: A {address}.
              english: At {address}.
              slots: {address: address}
            - target: Le mando la posizione.
              english: I’ll send you my location.
        - target: Mando il carro attrezzi.
          meaning: I’ll send the tow truck.
    report-flat-tyre:
      intent: report_flat_tyre
      target: Ho una gomma a terra.
      english: I have a flat tyre.
      responses:
        - target: Ha la ruota di scorta?
          meaning: Do you have a spare wheel?
          answers:
            - target: Sì.
              english: Yes.
            - target: No.
              english: No.
            - target: Non lo so.
              english: I don’t know.
        - target: C’è un gommista qui vicino.
          meaning: There’s a tyre shop nearby.
    report-flat-battery:
      intent: report_flat_battery
      target: La batteria dell’auto è scarica.
      english: The car battery is flat.
      responses:
        - target: Proviamo con i cavi.
          meaning: Let’s try jump leads.
        - target: Va sostituita.
          meaning: It needs replacing.
    report-car-part-fault:
      intent: report_car_part_fault
      target: C’è un problema con {part}.
      english: There’s a problem with {part}.
      slots: {part: car_part}
      responses:
        - target: Do un’occhiata.
          meaning: I’ll take a look.
        - target: Deve lasciarmi l’auto fino a domani.
          meaning: You’ll have to leave the car until tomorrow.
    report-wrong-fuel:
      intent: report_wrong_fuel
      target: Ho messo il carburante sbagliato.
      english: I’ve put in the wrong fuel.
      responses:
        - target: Non accenda il motore!
          meaning: Don’t start the engine!
        - target: Bisogna svuotare il serbatoio.
          meaning: The tank has to be drained.
    report-minor-collision:
      intent: report_minor_collision
      target: Ho avuto un incidente d’auto. Non ci sono feriti.
      english: I’ve had a car accident. Nobody is hurt.
      responses:
        - target: Le auto bloccano la strada?
          meaning: Are the cars blocking the road?
          answers:
            - target: Sì, non si muovono.
              english: Yes, they won’t move.
            - target: No, abbiamo accostato.
              english: No, we’ve pulled over.
        - target: Compilate la constatazione amichevole.
          meaning: Fill in the accident form together.
    ask-driver-details:
      intent: ask_driver_details
      target: Mi dà il suo nome e i dati dell’assicurazione?
      english: May I have your name and insurance details?
      responses:
        - target: Sì, li fotografi pure.
          pronunciation: see, lee foh-TOH-grah-fee POO-reh
          meaning: Yes, go ahead and photograph them.
        - target: Preferisco aspettare la polizia.
          meaning: I’d rather wait for the police.
    report-keys-locked-in:
      intent: report_keys_locked_in
      target: Ho chiuso le chiavi dentro la macchina.
      english: I’ve locked the keys in the car.
      responses:
        - target: Chiamo il soccorso stradale.
          meaning: I’ll call roadside assistance.
        - target: È a noleggio?
          meaning: Is it a hire car?
          answers:
            - target: Sì.
              english: Yes.
            - target: No.
              english: No.
