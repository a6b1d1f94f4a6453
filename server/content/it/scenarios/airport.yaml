note: >-
  Airport staff usually speak some English, but a “Buongiorno” is still the way to begin. “Partenze” means departures, “arrivi” arrivals and
  “imbarco” boarding. Outside, use the official taxi rank and ignore offers of a lift in the hall.
sections:
  Checking in:
    wheres-desk-flight:
      intent: ask_check_in_desk
      answerInput: number
      target: Dov’è il banco per questo volo?
      english: Where’s the desk for this flight?
      responses:
        - target: In fondo, al numero venti.
          meaning: At the end, number twenty.
        - target: È nell’altro terminal.
          meaning: It’s in the other terminal.
    passport-boarding-pass:
      speakerRole: staff
      target: Passaporto e carta d’imbarco, prego.
      english: Passport and boarding pass, please.
      responses:
        - target: Ecco a lei.
          meaning: Here you are.
        - target: Devo ancora fare il check-in.
          meaning: I still need to check in.
    bags-check:
      speakerRole: staff
      target: Ha bagagli da imbarcare?
      english: Any bags to check in?
      responses:
        - target: Una valigia.
          meaning: One suitcase.
        - target: Solo il bagaglio a mano.
          meaning: Only hand luggage.
        - target: Sì, {bags}.
          meaning: Yes, {bags}.
          slots: {bags: bag_count}
    take-cabin:
      intent: ask_cabin_bag
      target: Questo lo posso portare in cabina?
      english: Can I take this in the cabin?
      responses:
        - target: Sì, sotto il sedile.
          meaning: Yes, under the seat.
        - target: No, va in stiva.
          meaning: No, it goes in the hold.
    case-overweight:
      speakerRole: staff
      target: La valigia supera il peso.
      english: Your case is overweight.
      responses:
        - target: Tolgo qualcosa.
          meaning: I’ll take something out.
        - target: Quanto devo pagare?
          meaning: How much do I have to pay?
    seats-together:
      intent: ask_seats_together
      target: Possiamo avere posti vicini?
      english: Can we have seats together?
      responses:
        - target: Sì, in fila diciotto.
          meaning: Yes, in row eighteen.
        - target: Il volo è pieno, chiedete a bordo.
          meaning: The flight’s full. Ask on board.
    bag-checked-through:
      target: Il bagaglio va direttamente alla destinazione finale?
      english: Is my bag checked through?
      responses:
        - target: Sì, lo ritira all’arrivo.
          meaning: Yes, collect it on arrival.
        - target: No, deve ritirarlo allo scalo.
          meaning: No, collect it at the stopover.
    where-drop-oversized-luggage:
      target: Dove consegno i bagagli fuori misura?
      english: Where do I drop oversized luggage?
      responses:
        - target: All’ultimo banco.
          meaning: At the last desk.
        - target: Prima mettiamo l’etichetta.
          meaning: We’ll tag it first.
    where-claim-vat-refund:
      target: Dove si chiede il rimborso dell’IVA?
      english: Where do I claim my VAT refund?
      responses:
        - target: In dogana, prima di imbarcare la valigia.
          meaning: At customs, before checking in your case.
        - target: A quello sportello.
          meaning: At that counter.
    print-boarding-pass:
      target: Mi può stampare la carta d’imbarco?
      english: Could you print my boarding pass?
      responses:
        - target: Sì, mi dia il codice.
          meaning: Yes, give me the reference.
        - target: Sì, ma è a pagamento.
          meaning: Yes, but there’s a fee.
    check-in-bags:
      intent: check_in_bags
      target: Ho {bags} da imbarcare.
      english: I have {bags} to check in.
      slots: {bags: bag_count}
      responses:
        - target: Sul nastro, per favore.
          meaning: On the belt, please.
        - target: La sua tariffa non include il bagaglio in stiva.
          meaning: Your fare doesn’t include hold luggage.
  Assistance:
    requested-special-assistance:
      target: Ho richiesto l’assistenza speciale.
      english: I’ve requested special assistance.
      responses:
        - target: Vengono a prenderla qui.
          meaning: They’ll come for you here.
        - target: Riesce a fare le scale?
          meaning: Can you manage stairs?
          answers:
            - target: Sì, piano piano.
              english: Yes, slowly.
            - target: No, non riesco.
              english: No, I can’t.
    state-special-assistance:
      intent: state_special_assistance
      target: Ho prenotato l’assistenza con sedia a rotelle.
      english: I’ve booked wheelchair assistance.
      responses:
        - target: L’addetto arriva subito.
          meaning: The assistant will be right here.
        - target: Viaggia con la sua sedia?
          meaning: Are you travelling with your own chair?
          answers:
            - target: Sì, è manuale.
              english: Yes, it’s a manual one.
            - target: Sì, è elettrica.
              english: Yes, it’s electric.
            - target: No, me ne serve una.
              english: No, I need one.
    keep-pushchair-up-plane:
      intent: ask_pushchair_to_gate
      target: Posso tenere il passeggino fino all’aereo?
      english: Can I keep the pushchair up to the plane?
      responses:
        - target: Sì, lo lasci alla scaletta.
          meaning: Yes, leave it at the steps.
        - target: Questo va spedito qui.
          meaning: This one must be checked in here.
  Security and passports:
    take-liquids-out:
      target: Devo tirare fuori i liquidi?
      english: Do I take my liquids out?
      responses:
        - target: Sì, anche il computer.
          meaning: Yes, your laptop too.
        - target: No, lasci tutto dentro.
          meaning: No, leave everything in.
    is-this-your-bag:
      speakerRole: staff
      target: È sua questa borsa?
      english: Is this your bag?
      responses:
        - target: Sì, la apro?
          meaning: Yes, shall I open it?
        - target: No, non è mia.
          meaning: No, it isn’t mine.
    take-off-belt-shoes:
      speakerRole: staff
      target: Tolga la cintura e le scarpe.
      english: Take off your belt and shoes.
      responses:
        - target: Anche l’orologio?
          meaning: My watch too?
        - target: Posso sedermi?
          meaning: May I sit down?
    medicines-prescription:
      intent: declare_medicines
      target: Sono medicine, ho la ricetta.
      english: These are medicines. I have the prescription.
      responses:
        - target: Le metta nella vaschetta.
          meaning: Put them in the tray.
        - target: Dobbiamo controllarle.
          meaning: We need to check them.
    i-have-a-pacemaker:
      intent: declare_pacemaker
      target: Ho un pacemaker.
      english: I have a pacemaker.
      responses:
        - target: Passi di lato.
          meaning: Come round the side.
        - target: Facciamo un controllo manuale.
          meaning: We’ll do a manual search.
    flight-leaves-soon-may:
      intent: ask_go_ahead
      target: Il mio volo parte tra poco, posso passare?
      english: My flight leaves soon. May I go ahead?
      responses:
        - target: Vada, vada.
          meaning: Go, go.
        - target: Siamo sullo stesso volo.
          meaning: We’re on the same flight.
    which-queue-non-eu:
      target: Qual è la fila per i passaporti non europei?
      english: Which queue is for non-EU passports?
      responses:
        - target: Quella a sinistra.
          meaning: The one on the left.
        - target: Può usare i varchi elettronici.
          meaning: You can use the e-gates.
    whats-purpose-trip:
      speakerRole: staff
      target: Qual è il motivo del viaggio?
      english: What’s the purpose of your trip?
      responses:
        - target: Turismo, per {duration}.
          meaning: Tourism, for {duration}.
          slots: {duration: duration=one_week}
        - target: Sono qui per lavoro.
          meaning: I’m here for work.
    state-trip-purpose:
      intent: state_trip_purpose
      target: Sono qui in vacanza per {duration}.
      english: I’m here on holiday for {duration}.
      slots: {duration: duration=one_week}
      responses:
        - target: Dove alloggia?
          meaning: Where are you staying?
          answers:
            - target: In albergo, ecco la prenotazione.
              english: At a hotel. Here’s the booking.
            - target: Da amici.
              english: With friends.
        - target: Mi mostri il biglietto di ritorno.
          meaning: Show me your return ticket.
    state-business-trip:
      intent: state_business_trip
      target: Sono qui per lavoro.
      english: I’m here on business.
      responses:
        - target: Quanto si ferma?
          meaning: How long are you staying?
          answers:
            - target: Per {duration}.
              english: For {duration}.
              slots: {duration: duration}
            - target: Riparto {day}.
              english: I leave {day}.
              slots: {day: on_day=friday}
        - target: Va bene, può andare.
          meaning: All right, you can go.
    ask-border-biometrics:
      intent: ask_border_biometrics
      target: Servono le impronte digitali e la foto?
      english: Do you need my fingerprints and a photograph?
      responses:
        - target: Sì, appoggi le dita e guardi la telecamera.
          meaning: Yes, put your fingers down and look at the camera.
        - target: No, è già nel sistema.
          meaning: No, you’re already in the system.
  Boarding:
    how-long-take-reach:
      answerInput: number
      target: Quanto ci vuole fino all’uscita d’imbarco?
      english: How long does it take to reach the gate?
      responses:
        - target: Cinque minuti.
          meaning: Five minutes.
        - target: Venti, c’è il controllo passaporti.
          meaning: Twenty, there’s passport control.
    boarding-started:
      target: Hanno già iniziato l’imbarco?
      english: Has boarding started?
      responses:
        - target: Sì, si sbrighi.
          meaning: Yes, hurry.
        - target: Tra un quarto d’ora.
          meaning: In a quarter of an hour.
    queue-london:
      target: È questa la fila per Londra?
      english: Is this the queue for London?
      responses:
        - target: Sì, quella prioritaria.
          meaning: Yes, the priority one.
        - target: No, hanno cambiato uscita.
          meaning: No, the gate has changed.
    where-fill-water-bottle:
      target: Dove posso riempire la borraccia?
      english: Where can I fill my water bottle?
      responses:
        - target: Vicino ai bagni.
          meaning: Near the toilets.
        - target: Chieda al bar.
          meaning: Ask at the café.
    need-put-cabin-bag:
      speakerRole: staff
      target: Dobbiamo mettere il trolley in stiva.
      english: We need to put your cabin bag in the hold.
      responses:
        - target: Prendo prima le medicine.
          meaning: I’ll get my medicines out first.
        - target: È gratuito?
          meaning: Is it free?
    ask-gate:
      intent: ask_gate
      target: Qual è l’uscita del mio volo?
      english: Which gate is my flight?
      responses:
        - target: La dodici, in fondo a destra.
          meaning: Twelve, at the end on the right.
        - target: Non è ancora sul tabellone.
          meaning: It isn’t on the board yet.
  Delays:
    flight-delayed:
      intent: ask_flight_delayed
      target: Il volo è in ritardo?
      english: Is the flight delayed?
      responses:
        - target: Di circa un’ora.
          meaning: By about an hour.
        - target: No, parte puntuale.
          meaning: No, it’s leaving on time.
    flights-been-cancelled-what:
      intent: report_flight_cancelled
      target: Il mio volo è stato cancellato, cosa faccio?
      english: My flight’s been cancelled. What do I do?
      responses:
        - target: C’è posto domattina.
          meaning: There’s a seat tomorrow morning.
        - target: Vada al banco della compagnia.
          meaning: Go to the airline’s desk.
    entitled-meals-hotel:
      intent: ask_delay_vouchers
      target: Ci spettano i pasti e l’albergo?
      english: Are we entitled to meals and a hotel?
      responses:
        - target: Sì, ecco i buoni.
          meaning: Yes, here are the vouchers.
        - target: Conservi gli scontrini per il rimborso.
          meaning: Keep your receipts for a refund.
    missed-flight:
      intent: report_missed_flight
      target: Ho perso il volo.
      english: I’ve missed my flight.
      responses:
        - target: Ce n’è un altro stasera.
          meaning: There’s another tonight.
        - target: Deve comprare un nuovo biglietto.
          meaning: You need to buy a new ticket.
    reason-delay-writing:
      target: Mi mette per iscritto il motivo del ritardo?
      english: Could I have the reason for the delay in writing?
      responses:
        - target: Glielo stampo.
          meaning: I’ll print it for you.
        - target: Deve chiederlo sul sito.
          meaning: You have to request it online.
    ask-rebooking:
      intent: ask_rebooking
      target: Mi può mettere sul prossimo volo?
      english: Can you put me on the next flight?
      responses:
        - target: Sì, c’è ancora posto.
          meaning: Yes, there are still seats.
        - target: È pieno. Il primo posto libero è domani.
          meaning: It’s full. There are no seats until tomorrow.
  Luggage:
    which-belt-bags:
      intent: ask_baggage_belt
      target: Su quale nastro arrivano i bagagli?
      english: Which belt are the bags on?
      responses:
        - target: Sul quattro.
          meaning: On four.
        - target: Da dove arriva?
          meaning: Where have you come from?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: from_country}
            - target: Ecco la carta d’imbarco.
              english: Here’s my boarding pass.
    where-trolleys:
      target: Dove sono i carrelli?
      english: Where are the trolleys?
      responses:
        - target: Accanto ai nastri.
          meaning: Beside the belts.
        - target: Laggiù, serve una moneta.
          meaning: Over there. You need a coin.
    case-hasnt-arrived:
      intent: report_lost_luggage
      target: La mia valigia non è arrivata.
      english: My case hasn’t arrived.
      responses:
        - target: Ha il tagliando?
          meaning: Do you have the bag tag?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
        - target: Compili questo modulo.
          meaning: Fill in this form.
    deliver-hotel:
      intent: ask_luggage_delivery
      target: Potete consegnarla in albergo?
      english: Can you deliver it to my hotel?
      responses:
        - target: Sì, scriva l’indirizzo.
          meaning: Yes, write the address.
        - target: La chiamiamo appena arriva.
          meaning: We’ll call as soon as it comes.
    case-been-damaged:
      intent: report_damaged_luggage
      target: Mi hanno rotto la valigia.
      english: My case has been damaged.
      responses:
        - target: Faccia la denuncia prima di uscire.
          meaning: Report it before you leave.
        - target: Mi mostri il danno.
          meaning: Show me the damage.
    report-wheelchair-damage:
      intent: report_wheelchair_damage
      target: La mia sedia a rotelle è stata danneggiata.
      english: My wheelchair has been damaged.
      responses:
        - target: Mi dispiace, compiliamo subito il reclamo.
          meaning: I’m sorry; let’s fill in a report right away.
        - target: Gliene serve una in prestito?
          meaning: Do you need to borrow one?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    report-missing-pushchair:
      intent: report_missing_pushchair
      target: Il nostro passeggino non è arrivato.
      english: Our pushchair hasn’t arrived.
      responses:
        - target: Provi al ritiro dei bagagli fuori misura.
          meaning: Try the oversized baggage area.
        - target: Ha la ricevuta del bagaglio?
          meaning: Do you have the baggage receipt?
          answers:
            - target: Sì, eccola.
              english: Yes, here it is.
            - target: No, l’abbiamo lasciato alla porta dell’aereo.
              english: No, we left it at the door of the plane.
  Arriving:
    anything-declare:
      speakerRole: staff
      target: Qualcosa da dichiarare?
      english: Anything to declare?
      responses:
        - target: No, nulla.
          meaning: No, nothing.
        - target: Solo dei regali.
          meaning: Only some presents.
    how-get-into-town:
      intent: ask_way_into_town
      target: Come arrivo in città?
      english: How do I get into town?
      responses:
        - target: C’è la navetta qui fuori.
          meaning: There’s a shuttle outside.
        - target: A quest’ora solo in taxi.
          meaning: Only by taxi at this hour.
    where-pick-up-hire:
      target: Dove si ritirano le auto a noleggio?
      english: Where do I pick up a hire car?
      responses:
        - target: Nel parcheggio di fronte.
          meaning: In the car park opposite.
        - target: Deve prendere il pulmino.
          meaning: You need to take the minibus.
    cash-machine-arrivals:
      target: C’è un bancomat agli arrivi?
      english: Is there a cash machine in arrivals?
      responses:
        - target: Subito dopo l’uscita.
          meaning: Just after the exit.
        - target: Solo al piano di sopra.
          meaning: Only upstairs.
    where-get-sim-card:
      target: Dove trovo una scheda per il telefono?
      english: Where can I get a SIM card?
      responses:
        - target: In quel negozio, con il passaporto.
          meaning: In that shop, with your passport.
        - target: In città costa meno.
          meaning: It’s cheaper in town.
    left-phone-plane:
      target: Ho lasciato {item} sull’aereo.
      english: I left {item} on the plane.
      slots: {item: small_belonging=phone}
      responses:
        - target: Che posto aveva?
          meaning: What was your seat?
          answers:
            - target: È sulla carta d’imbarco.
              english: It’s on my boarding pass.
            - target: Non ricordo.
              english: I don’t remember.
        - target: Chiamo l’equipaggio.
          meaning: I’ll call the crew.
    declare-nothing:
      intent: declare_nothing
      target: Non ho niente da dichiarare.
      english: I have nothing to declare.
      responses:
        - target: Vada pure.
          meaning: Go ahead.
        - target: Apra la valigia, per favore.
          meaning: Open your case, please.
