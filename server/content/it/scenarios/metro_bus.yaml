note: >-
  Buy tickets before boarding, from a machine or a tobacconist with a T sign, or tap a bank card where that is offered.
  Validate as soon as you get on, as inspectors fine visitors too. Say “Permesso” to get through a crowd.
sections:
  Tickets:
    where-buy-bus-tickets:
      target: Dove si comprano i biglietti dell’autobus?
      english: Where can I buy bus tickets?
      responses:
        - target: Dal tabaccaio.
          meaning: At the tobacconist’s.
        - target: All’edicola lì di fronte.
          meaning: At the news stand opposite.
    two-tickets:
      target: Due biglietti, per favore.
      english: Two tickets, please.
      responses:
        - target: Urbani?
          meaning: For within the city?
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
      target: Per quanto tempo vale?
      english: How long is it valid?
      responses:
        - target: Novanta minuti.
          meaning: Ninety minutes.
        - target: Fino a mezzanotte.
          meaning: Until midnight.
    three-day-pass:
      target: C’è un abbonamento per tre giorni?
      english: Is there a three-day pass?
      responses:
        - target: Sì, vale su tutti i mezzi.
          meaning: Yes, it covers all transport.
        - target: Solo il settimanale.
          meaning: Only a weekly one.
    tap-card-board:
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
  Finding your way:
    wheres-nearest-metro:
      target: Dov’è la metro più vicina?
      english: Where’s the nearest metro?
      responses:
        - target: Dritto, a duecento metri.
          meaning: Straight on, two hundred metres.
        - target: È lontana, prenda il tram.
          meaning: It’s far. Take the tram.
    which-bus-goes-centre:
      target: Quale autobus va in centro?
      english: Which bus goes to the centre?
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
      target: Dove devo cambiare linea?
      english: Where do I change lines?
      responses:
        - target: Alla stazione centrale.
          meaning: At the central station.
        - target: Non deve cambiare.
          meaning: You don’t need to change.
    how-often-run:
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
      target: Posso salire con il passeggino?
      english: Can I get on with a pushchair?
      responses:
        - target: Dalla porta centrale.
          meaning: By the middle door.
        - target: Sì, ma deve chiuderlo.
          meaning: Yes, but you must fold it.
    lower-ramp:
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
  Problems:
    missed-stop:
      target: Ho saltato la mia fermata.
      english: I’ve missed my stop.
      responses:
        - target: Scenda qui, sono due passi.
          meaning: Get off here, it’s a short walk.
        - target: Prenda quello in senso opposto.
          meaning: Take the one going the other way.
    ticket-stamper-isnt-working:
      target: L’obliteratrice non funziona.
      english: The ticket stamper isn’t working.
      responses:
        - target: Scriva data e ora a penna.
          meaning: Write the date and time in pen.
        - target: Provi quella in fondo.
          meaning: Try the one at the back.
    barrier-wont-open:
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
