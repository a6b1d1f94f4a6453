note: >-
  Buy your ticket before boarding, or tap a bank card where that is offered. Inspectors fine visitors too. Say “Permesso” to get through a
  crowd.
countryNotes:
  - countryCodes: [IT]
    text: >-
      Tickets are sold at machines and at tobacconists with a T sign. Validate yours as soon as you get on.
  - countryCodes: [CH]
    text: >-
      Buy from the machine at the stop or on your phone; fares go by Arcobaleno zones. Guests of Ticino’s hotels, hostels and campsites
      should ask for the Ticino Ticket, which covers local transport.
sections:
  Tickets:
    where-buy-bus-tickets:
      intent: ask_where_buy_ticket
      target: Dove si comprano i biglietti dell’autobus?
      english: Where can I buy bus tickets?
      responses:
        - countryCodes: [IT]
          target: Dal tabaccaio.
          meaning: At the tobacconist’s.
        - target: All’edicola lì di fronte.
          meaning: At the news stand opposite.
        - target: Al distributore automatico della fermata.
          meaning: From the machine at the stop.
    two-tickets:
      intent: buy_transit_tickets
      target: '{tickets}, per favore.'
      english: '{tickets}, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Per la città?
          meaning: For within the city?
          answers:
            - target: Sì, esatto.
              english: Yes, that’s right.
            - target: No, {destination}.
              english: No, {destination}.
              slots: {destination: to_city=airport}
        - target: Li ho finiti.
          meaning: I’ve run out.
    single-day-ticket:
      speakerRole: staff
      target: Corsa singola o giornaliero?
      english: Single or day ticket?
      responses:
        - target: Una corsa singola.
          meaning: A single.
        - target: Il giornaliero, grazie.
          meaning: The day ticket, please.
    how-long-valid:
      answerInput: number
      target: Per quanto tempo vale?
      english: How long is it valid?
      responses:
        - target: Novanta minuti.
          meaning: Ninety minutes.
        - target: Fino a mezzanotte.
          meaning: Until midnight.
    tap-card-board:
      intent: ask_contactless_fare
      target: Posso pagare a bordo con la carta?
      english: Can I pay by card on board?
      responses:
        - target: Sì, una carta a persona.
          meaning: Yes, one card per person.
        - target: No, serve il biglietto.
          meaning: No, you need a ticket.
    tap-out-well:
      target: Devo passare la carta anche all’uscita?
      english: Do I tap out as well?
      responses:
        - target: Sì, la stessa carta.
          meaning: Yes, with the same card.
        - target: No, solo quando sale.
          meaning: No, only when you board.
    valid-metro-too:
      countryCodes: [IT]
      target: Vale anche per la metro?
      english: Is it valid on the metro too?
      responses:
        - target: Sì, per un solo ingresso.
          meaning: Yes, for one entry only.
        - target: No, è un’altra azienda.
          meaning: No, that’s another company.
    child-pay:
      target: Il bambino paga?
      english: Does my child pay?
      responses:
        - target: No, viaggia gratis.
          meaning: No, children go free.
        - target: Quanti anni ha?
          meaning: How old is the child?
          answers:
            - target: Ha {age}.
              english: '{age}.'
              slots: {age: child_age}
            - target: Meno di un anno.
              english: Under one.
    need-ticket-case:
      target: Serve un biglietto per la valigia?
      english: Do I need a ticket for my case?
      responses:
        - target: Per quella grande sì.
          meaning: For the big one, yes.
        - target: No, la metta sotto.
          meaning: No, put it underneath.
    how-stamp:
      target: Come si timbra?
      english: How do I stamp it?
      responses:
        - target: Lo infili dalla parte della freccia.
          meaning: Insert it arrow first.
        - target: Basta avvicinarlo.
          meaning: Just hold it to the reader.
    buy-day-pass:
      intent: buy_day_pass
      target: Un biglietto giornaliero, per favore.
      english: A day pass, please.
      responses:
        - target: Per oggi?
          meaning: For today?
          answers:
            - target: Sì, esatto.
              english: Yes, that’s right.
            - target: No, {day}.
              english: No, {day}.
              slots: {day: for_day=tomorrow}
        - target: Qui ho solo corse singole.
          meaning: I only have singles here.
  Passes:
    three-day-pass:
      target: C’è un abbonamento per tre giorni?
      english: Is there a three-day pass?
      responses:
        - target: Sì, vale su tutti i mezzi.
          meaning: Yes, it covers all transport.
        - target: Solo il settimanale.
          meaning: Only a weekly one.
    top-up-travel-card:
      intent: top_up_travel_card
      target: Vorrei ricaricare questa tessera.
      english: I’d like to top up this card.
      responses:
        - target: Quante corse?
          meaning: How many journeys?
          answers:
            - target: '{journeys}, grazie.'
              english: '{journeys}, please.'
              slots: {journeys: journey_count}
            - target: Un giornaliero.
              english: A day pass.
        - target: Si ricarica alla macchinetta.
          meaning: You top it up at the machine.
    ticino-ticket-valid:
      countryCodes: [CH]
      target: Qui vale il Ticino Ticket?
      english: Is the Ticino Ticket valid here?
      responses:
        - target: Sì, viaggia gratis.
          meaning: Yes, you travel free.
        - target: No, ma ha uno sconto.
          meaning: No, but you get a discount.
  Finding your way:
    wheres-nearest-metro:
      intent: ask_nearest_metro
      countryCodes: [IT]
      target: Dov’è la metro più vicina?
      english: Where’s the nearest metro?
      responses:
        - target: Dritto, a duecento metri.
          meaning: Straight on, two hundred metres.
        - target: È lontana, prenda il tram.
          meaning: It’s far. Take the tram.
    which-bus-goes-centre:
      intent: ask_which_bus
      target: Quale autobus va {place}?
      english: Which bus goes {place}?
      slots: {place: to_place=town_centre}
      responses:
        - target: Il ventitré.
          meaning: The twenty-three.
        - target: Da qui vanno bene tutti.
          meaning: Any of them from here.
    right-direction-station:
      target: È la direzione giusta per la stazione?
      english: Is this the right direction for the station?
      responses:
        - target: Sì, sono quattro fermate.
          meaning: Yes, it’s four stops.
        - target: No, deve attraversare.
          meaning: No, you need to cross over.
    where-change-lines:
      intent: ask_where_change
      target: Dove devo cambiare linea?
      english: Where do I change lines?
      responses:
        - target: Alla stazione centrale.
          meaning: At the central station.
        - target: Non deve cambiare.
          meaning: You don’t need to change.
    route-map:
      target: Ha una mappa delle linee?
      english: Do you have a route map?
      responses:
        - target: Eccola, la tenga.
          meaning: Here, keep it.
        - target: È appesa al muro.
          meaning: It’s on the wall.
    station-lift:
      target: Quella stazione ha l’ascensore?
      english: Does that station have a lift?
      responses:
        - target: Sì, fino ai treni.
          meaning: Yes, down to the trains.
        - target: È guasto, scenda a quella dopo.
          meaning: It’s broken. Get off at the one after.
    quicker-walk:
      target: Faccio prima a piedi?
      english: Would it be quicker to walk?
      responses:
        - target: Con questo traffico, sì.
          meaning: In this traffic, yes.
        - target: No, è tutta in salita.
          meaning: No, it’s all uphill.
    confirm-bus:
      intent: confirm_bus
      target: Questo autobus va {place}?
      english: Does this bus go {place}?
      slots: {place: to_place}
      responses:
        - target: Sì, salga.
          meaning: Yes, get on.
        - target: No, deve prenderlo dall’altra parte.
          meaning: No, you need to catch it on the other side.
  Times:
    ask-next-bus:
      intent: ask_next_bus
      target: Quando passa il prossimo autobus?
      english: When’s the next bus?
      responses:
        - target: Tra dieci minuti.
          meaning: In ten minutes.
        - target: Alle cinque e venti.
          meaning: At twenty past five.
    how-often-run:
      answerInput: number
      target: Ogni quanto passa?
      english: How often does it run?
      responses:
        - target: Ogni dieci minuti, in teoria.
          meaning: Every ten minutes, in theory.
        - target: La domenica ogni ora.
          meaning: Hourly on Sundays.
    fifteen-gone-yet:
      target: È già passato il quindici?
      english: Has the fifteen gone yet?
      responses:
        - target: Proprio adesso.
          meaning: Just now.
        - target: No, lo aspetto anch’io.
          meaning: No, I’m waiting for it too.
    when-metro-close:
      answerInput: time
      countryCodes: [IT]
      target: A che ora chiude la metropolitana?
      english: When does the metro close?
      responses:
        - target: Alle undici e mezza.
          meaning: At half past eleven.
        - target: Il sabato più tardi.
          meaning: Later on Saturdays.
    night-bus:
      target: C’è un autobus notturno?
      english: Is there a night bus?
      responses:
        - target: Sì, parte dalla piazza.
          meaning: Yes, from the square.
        - target: No, solo taxi.
          meaning: No, only taxis.
    ask-last-service:
      intent: ask_last_service
      target: A che ora parte l’ultima corsa?
      english: When does the last one leave?
      responses:
        - target: A mezzanotte.
          meaning: At midnight.
        - target: È già partita.
          meaning: It’s already gone.
  On board:
    go-near-cathedral:
      target: Passa vicino al duomo?
      english: Do you go near the cathedral?
      responses:
        - target: Sì, proprio davanti.
          meaning: Yes, right in front.
        - target: No, prenda quello dietro.
          meaning: No, take the one behind.
    tell-when-get-off:
      intent: ask_tell_stop
      target: Mi avvisa quando devo scendere?
      english: Will you tell me when to get off?
      responses:
        - target: Sì, resti qui vicino.
          meaning: Yes, stay close by.
        - target: Scenda al capolinea.
          meaning: Get off at the last stop.
    getting-off-next-stop:
      speakerRole: staff
      target: Scende alla prossima?
      english: Are you getting off at the next stop?
      responses:
        - target: Sì, scendo anch’io.
          meaning: Yes, I’m getting off too.
        - target: No, passi pure.
          meaning: No, go ahead.
    excuse-need-get-off:
      intent: announce_getting_off
      target: Permesso, devo scendere!
      english: Excuse me, I need to get off!
      responses:
        - target: Prego, passi.
          meaning: Go ahead.
        - target: Aspetti, mi sposto.
          meaning: Wait, I’ll move.
    sit-down:
      target: Vuole sedersi?
      english: Would you like to sit down?
      responses:
        - target: Grazie, molto gentile.
          meaning: Thank you, that’s kind.
        - target: No, scendo subito.
          meaning: No, I’m getting off in a moment.
    need-request-stop:
      target: Devo prenotare la fermata?
      english: Do I need to request the stop?
      responses:
        - target: Sì, prema il pulsante.
          meaning: Yes, press the button.
        - target: Ho già suonato io.
          meaning: I’ve already rung.
    get-pushchair:
      intent: ask_pushchair_on_bus
      target: Posso salire con il passeggino?
      english: Can I get on with a pushchair?
      responses:
        - target: Dalla porta centrale.
          meaning: By the middle door.
        - target: Sì, ma deve chiuderlo.
          meaning: Yes, but you must fold it.
    lower-ramp:
      intent: ask_bus_ramp
      target: Può abbassare la pedana?
      english: Can you lower the ramp?
      responses:
        - target: Arrivo subito.
          meaning: I’m coming.
        - target: Su questo non c’è.
          meaning: This one doesn’t have one.
    open-back-door:
      target: Può aprire dietro?
      english: Can you open the back door?
      responses:
        - target: Ecco, scenda.
          meaning: There, off you get.
        - target: Solo alla fermata.
          meaning: Only at the stop.
    ticket-inspection:
      speakerRole: staff
      target: Controllo biglietti.
      english: Ticket inspection.
      responses:
        - target: Ecco il mio.
          meaning: Here’s mine.
        - target: Ho pagato con questa carta.
          meaning: I paid with this card.
    last-stop-everybody-off:
      speakerRole: staff
      target: Capolinea, si scende!
      english: Last stop, everybody off!
      responses:
        - target: Dove siamo?
          meaning: Where are we?
        - target: Questo torna indietro?
          meaning: Does this one go back?
    ask-priority-seat:
      intent: ask_priority_seat
      target: Posso sedermi? Faccio fatica a stare in piedi.
      english: May I sit down? I find it hard to stand.
      responses:
        - target: Certo, si accomodi.
          meaning: Of course, have my seat.
        - target: Anch’io, ma lì c’è un posto.
          meaning: So do I, but there’s a seat there.
  Problems:
    missed-stop:
      intent: report_missed_stop
      target: Ho saltato la mia fermata.
      english: I’ve missed my stop.
      responses:
        - target: Scenda qui, sono due passi.
          meaning: Get off here, it’s a short walk.
        - target: Prenda quello in senso opposto.
          meaning: Take the one going the other way.
    ticket-stamper-isnt-working:
      countryCodes: [IT]
      target: L’obliteratrice non funziona.
      english: The ticket stamper isn’t working.
      responses:
        - target: Scriva data e ora a penna.
          meaning: Write the date and time in pen.
        - target: Provi quella in fondo.
          meaning: Try the one at the back.
    barrier-wont-open:
      countryCodes: [IT]
      target: Il tornello non si apre.
      english: The barrier won’t open.
      responses:
        - target: Il biglietto è scaduto.
          meaning: Your ticket has expired.
        - target: Le apro io.
          meaning: I’ll let you through.
    i-have-to-fine-you:
      speakerRole: staff
      target: Devo farle la multa.
      english: I have to fine you.
      responses:
        - target: Posso pagare subito?
          meaning: Can I pay now?
        - target: Mi mostra il tesserino?
          meaning: Can you show me your badge?
    route-diverted-today:
      speakerRole: staff
      target: Oggi la linea è deviata.
      english: The route is diverted today.
      responses:
        - target: Dov’è la fermata provvisoria?
          meaning: Where’s the temporary stop?
        - target: Arriva comunque in centro?
          meaning: Does it still reach the centre?
    why-stopped:
      target: Perché siamo fermi?
      english: Why have we stopped?
      responses:
        - target: C’è un guasto.
          meaning: There’s a breakdown.
        - target: C’è una manifestazione.
          meaning: There’s a demonstration.
    wheres-lost-property-office:
      intent: ask_lost_property
      target: Dov’è l’ufficio oggetti smarriti?
      english: Where’s the lost property office?
      responses:
        - target: Al deposito.
          meaning: At the depot.
        - target: Chiami questo numero.
          meaning: Call this number.
    which-exit-take-museum:
      target: Quale uscita devo prendere per il museo?
      english: Which exit do I take for the museum?
      responses:
        - target: Quella a destra.
          meaning: The one on the right.
        - target: Segua i cartelli marroni.
          meaning: Follow the brown signs.
    report-ticket-machine:
      intent: report_ticket_machine
      target: La macchinetta ha preso i soldi ma non ha dato il biglietto.
      english: The machine took my money but gave no ticket.
      responses:
        - target: Chiami il numero scritto sopra.
          meaning: Call the number written on it.
        - target: Compili il modulo per il rimborso.
          meaning: Fill in the refund form.
    ask-where-pay-fine:
      intent: ask_where_pay_fine
      target: Dove e come pago la multa?
      english: Where and how do I pay the fine?
      responses:
        - target: Può pagarla subito a me.
          meaning: You can pay me right now.
        - target: Le istruzioni sono sul verbale.
          meaning: The instructions are on the notice.
