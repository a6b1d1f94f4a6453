note: >-
  Bring your licence, passport and a credit card in the driver’s name, and check beforehand whether you need an international driving
  permit. Most cars are manual unless you book an automatic. Photograph every mark before you drive off. “Benzina” is petrol and “gasolio”
  is diesel.
sections:
  At the desk:
    licence-and-card:
      speakerRole: staff
      target: Patente, documento e carta di credito, per favore.
      english: Licence, ID and credit card, please.
      responses:
        - target: Ecco a lei.
          meaning: Here you are.
        - target: Va bene una carta di debito?
          meaning: Is a debit card all right?
    collect-hire-car:
      intent: collect_hire_car
      target: Ho prenotato un’auto a nome {name}.
      english: I’ve booked a car in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Ha il numero di prenotazione?
          meaning: Do you have the booking number?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: Un attimo, controllo.
              english: One moment, I’ll check.
        - target: È pronta tra dieci minuti.
          meaning: It’ll be ready in ten minutes.
    hire-car:
      intent: hire_car
      target: Vorrei noleggiare un’auto per {duration}.
      english: I’d like to hire a car for {duration}.
      slots: {duration: duration}
      responses:
        - target: Che tipo di auto?
          meaning: What kind of car?
          answers:
            - target: Una piccola.
              english: A small one.
            - target: Una familiare.
              english: An estate.
            - target: La più economica.
              english: The cheapest.
        - target: Oggi non ne abbiamo più.
          meaning: We have none left today.
    ask-automatic-car:
      intent: ask_automatic_car
      target: Ne avete una con il cambio automatico?
      english: Do you have an automatic?
      responses:
        - target: Sì, con un supplemento.
          meaning: Yes, for an extra charge.
        - target: Solo con il cambio manuale.
          meaning: Only manuals.
    ask-hire-child-seat:
      intent: ask_hire_child_seat
      target: Mi serve un seggiolino per un bambino di {age}.
      english: I need a child seat for a child aged {age}.
      slots: {age: young_child_age=2}
      responses:
        - target: Quanto pesa?
          meaning: How much does your child weigh?
          answers:
            - target: Pesa {weight}.
              english: '{weight}.'
              slots: {weight: child_seat_weight}
            - target: Non lo so.
              english: I don’t know.
        - target: Eccolo, deve montarlo lei.
          meaning: Here it is. You have to fit it yourself.
    ask-hand-controls:
      intent: ask_hand_controls
      target: Avete un’auto con i comandi al volante per disabili?
      english: Do you have a car with hand controls?
      responses:
        - target: Sì, ma va prenotata in anticipo.
          meaning: Yes, but it has to be booked ahead.
        - target: In questa sede no.
          meaning: Not at this branch.
    present-driving-licence:
      intent: present_driving_licence
      target: Ecco la mia patente.
      english: Here’s my driving licence.
      responses:
        - target: Ha anche quella internazionale?
          meaning: Do you have an international permit too?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
        - target: Grazie, è a posto.
          meaning: Thank you, that’s fine.
    add-second-driver:
      intent: add_second_driver
      target: Posso aggiungere un secondo conducente?
      english: Can I add a second driver?
      responses:
        - target: Sì, con un supplemento giornaliero.
          meaning: Yes, there’s a daily charge.
        - target: Deve venire anche l’altra persona, con la patente.
          meaning: The other person has to come too, with their licence.
  Insurance:
    want-full-cover:
      speakerRole: staff
      target: Vuole la copertura completa?
      english: Would you like full cover?
      responses:
        - target: Quanto costa al giorno?
          meaning: How much is it per day?
        - target: No, ho già un’assicurazione.
          meaning: No, I already have insurance.
    ask-insurance-cover:
      intent: ask_insurance_cover
      target: Che cosa copre l’assicurazione?
      english: What does the insurance cover?
      responses:
        - target: Danni e furto, con franchigia.
          meaning: Damage and theft, with an excess.
        - target: Tutto tranne gomme e vetri.
          meaning: Everything except tyres and glass.
    ask-insurance-excess:
      intent: ask_insurance_excess
      target: Quant’è la franchigia?
      english: How much is the excess?
      responses:
        - countryCodes: [IT]
          target: Mille euro.
          meaning: A thousand euros.
        - countryCodes: [CH]
          target: Mille franchi.
          meaning: A thousand francs.
        - target: Con la copertura completa è zero.
          meaning: With full cover it’s zero.
    decline-extra-insurance:
      intent: decline_extra_insurance
      target: Non voglio nessuna assicurazione aggiuntiva.
      english: I don’t want any extra insurance.
      responses:
        - target: Va bene, firmi qui.
          meaning: All right, sign here.
        - target: Allora il deposito è più alto.
          meaning: Then the deposit is higher.
    ask-hire-deposit:
      intent: ask_hire_deposit
      target: Quant’è il deposito cauzionale?
      english: How much is the deposit?
      responses:
        - target: Cinquecento, bloccati sulla carta.
          meaning: Five hundred, held on your card.
        - target: Dipende dalla copertura.
          meaning: It depends on the cover.
    ask-cross-border:
      intent: ask_cross_border
      target: Posso portarla all’estero?
      english: Can I drive it across the border?
      responses:
        - countryCodes: [IT]
          target: In quale paese?
          meaning: To which country?
          answers:
            - target: In Svizzera.
              english: To Switzerland.
            - target: In Austria.
              english: To Austria.
            - target: In Francia.
              english: To France.
        - target: Sì, ma va indicato nel contratto.
          meaning: Yes, but it has to be in the agreement.
        - countryCodes: [CH]
          target: In che paese deve andare?
          meaning: Which country are you going to?
          answers:
            - target: In Italia.
              english: To Italy.
            - target: In Francia.
              english: To France.
            - target: In Germania.
              english: To Germany.
    unlimited-mileage:
      target: Il chilometraggio è illimitato?
      english: Is mileage unlimited?
      responses:
        - target: Sì, illimitato.
          meaning: Yes, unlimited.
        - target: No, duecento chilometri al giorno.
          meaning: No, two hundred kilometres a day.
  The car:
    ask-fuel-type:
      intent: ask_fuel_type
      target: Che carburante ci va?
      english: What fuel does it take?
      responses:
        - target: Benzina.
          meaning: Petrol.
        - target: Gasolio.
          meaning: Diesel.
        - target: È elettrica.
          meaning: It’s electric.
    ask-return-full:
      intent: ask_return_full
      target: Devo riportarla con il pieno?
      english: Do I return it with a full tank?
      responses:
        - target: Sì, altrimenti paga un supplemento.
          meaning: Yes, or you pay a surcharge.
        - target: No, il pieno è già pagato.
          meaning: No, the fuel is prepaid.
    note-existing-damage:
      intent: note_existing_damage
      target: Qui c’è un graffio. Lo segni, per favore.
      english: There’s a scratch here. Please note it down.
      responses:
        - target: Lo aggiungo al modulo.
          meaning: I’ll add it to the form.
        - target: È già segnato, guardi.
          meaning: It’s already marked, look.
    winter-equipment:
      target: L’auto ha le gomme invernali o le catene?
      english: Does the car have winter tyres or chains?
      responses:
        - target: Ha le gomme invernali.
          meaning: It has winter tyres.
        - target: Le catene si noleggiano a parte.
          meaning: Chains are hired separately.
    ask-breakdown-number:
      intent: ask_breakdown_number
      answerInput: number
      target: Chi chiamo in caso di guasto?
      english: Who do I call if it breaks down?
      responses:
        - target: Il numero è sul portachiavi.
          meaning: The number is on the key ring.
        - target: Il soccorso stradale, a questo numero.
          meaning: Roadside assistance, on this number.
  Returning:
    ask-where-return-car:
      intent: ask_where_return_car
      target: Dove riconsegno l’auto?
      english: Where do I return the car?
      responses:
        - target: Qui, nello stesso parcheggio.
          meaning: Here, in the same car park.
        - target: Segua i cartelli per l’autonoleggio.
          meaning: Follow the signs for car hire.
    did-you-fill-up:
      speakerRole: staff
      target: Ha fatto il pieno?
      english: Did you fill it up?
      responses:
        - target: Sì, ecco lo scontrino.
          meaning: Yes, here’s the receipt.
        - target: No, non ho fatto in tempo.
          meaning: No, I didn’t have time.
    dispute-car-damage:
      intent: dispute_car_damage
      target: Quel danno c’era già.
      english: That damage was already there.
      responses:
        - target: Ha delle foto?
          meaning: Do you have photos?
          answers:
            - target: Sì, fatte al ritiro.
              english: Yes, taken when I collected it.
            - target: No, ma è segnato sul contratto.
              english: No, but it’s marked on the agreement.
        - target: Controllo il modulo di consegna.
          meaning: I’ll check the handover form.
