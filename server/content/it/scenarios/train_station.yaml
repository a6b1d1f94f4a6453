note: >-
  Stamp paper regional tickets in the platform machines before boarding; fast trains have reserved seats and need no
  stamp. Trenitalia and Italo tickets are not interchangeable. Boards show the final destination, so look for your
  train’s number.
sections:
  Tickets:
    wheres-ticket-office:
      target: Dov’è la biglietteria?
      english: Where’s the ticket office?
      responses:
        - target: Nell’atrio, a sinistra.
          meaning: In the hall, on the left.
        - target: È chiusa, usi le macchinette.
          meaning: It’s closed. Use the machines.
    where-going:
      speakerRole: staff
      target: Dove deve andare?
      english: Where are you going?
      responses:
        - target: A Firenze, oggi.
          meaning: To Florence, today.
        - target: Glielo mostro sul telefono.
          meaning: I’ll show you on my phone.
    second-class-ticket-rome:
      target: Un biglietto per Roma, seconda classe.
      english: A second-class ticket to Rome.
      responses:
        - target: Regionale o alta velocità?
          meaning: Regional or high-speed?
        - target: È rimasta solo la prima.
          meaning: Only first class is left.
    one-way:
      speakerRole: staff
      target: Solo andata?
      english: One way?
      responses:
        - target: Sì, solo andata.
          meaning: Yes, one way.
        - target: Andata e ritorno.
          meaning: A return.
    which-cheapest-train:
      target: Qual è il treno più economico?
      english: Which is the cheapest train?
      responses:
        - target: Il regionale, ma ci mette il doppio.
          meaning: The regional, but it takes twice as long.
        - target: Quello delle due è in offerta.
          meaning: The two o’clock is on offer.
    direct-change:
      target: È diretto o devo cambiare?
      english: Is it direct or do I change?
      responses:
        - target: È diretto.
          meaning: It’s direct.
        - target: Deve cambiare a Bologna.
          meaning: You have to change at Bologna.
    how-long-journey:
      target: Quanto dura il viaggio?
      english: How long is the journey?
      responses:
        - target: Un’ora e mezza.
          meaning: An hour and a half.
        - target: Circa tre ore.
          meaning: About three hours.
    window-aisle:
      speakerRole: staff
      target: Finestrino o corridoio?
      english: Window or aisle?
      responses:
        - target: Finestrino, grazie.
          meaning: Window, please.
        - target: Basta che siamo vicini.
          meaning: As long as we’re together.
    discounts-children:
      target: Ci sono sconti per i bambini?
      english: Are there discounts for children?
      responses:
        - target: Quanti anni hanno?
          meaning: How old are they?
        - target: Non con questa tariffa.
          meaning: Not on this fare.
    rail-pass-only-need:
      target: Ho il pass, mi serve solo la prenotazione.
      english: I have a rail pass and only need a reservation.
      responses:
        - target: Per quale treno?
          meaning: For which train?
        - target: Sul regionale non serve.
          meaning: You don’t need one on the regional.
    take-bike:
      target: Posso portare la bici?
      english: Can I take my bike?
      responses:
        - target: Sì, con il supplemento.
          meaning: Yes, with a supplement.
        - target: Solo smontata nella sacca.
          meaning: Only dismantled in a bag.
    change-time-ticket:
      target: Vorrei cambiare l’orario del biglietto.
      english: I’d like to change the time on my ticket.
      responses:
        - target: Paga solo la differenza.
          meaning: You just pay the difference.
        - target: Questa tariffa non si cambia.
          meaning: This fare can’t be changed.
    whens-last-train-back:
      target: A che ora è l’ultimo treno per tornare?
      english: When’s the last train back?
      responses:
        - target: Alle ventidue e dieci.
          meaning: At ten past ten at night.
        - target: Alle nove, poi c’è l’autobus.
          meaning: At nine, then there’s a bus.
  Finding the train:
    need-validate-ticket:
      target: Devo convalidare questo biglietto?
      english: Do I need to validate this ticket?
      responses:
        - target: Sì, prima di salire.
          meaning: Yes, before boarding.
        - target: No, vale già per quel treno.
          meaning: No, it’s already valid for that train.
    which-platform-leave:
      target: Da che binario parte?
      english: Which platform does it leave from?
      responses:
        - target: Dal sette.
          meaning: From seven.
        - target: Non l’hanno ancora annunciato.
          meaning: It hasn’t been announced yet.
    how-reach-other-platform:
      target: Come arrivo all’altro binario?
      english: How do I reach the other platform?
      responses:
        - target: Dal sottopassaggio.
          meaning: Through the subway.
        - target: L’ascensore è in fondo.
          meaning: The lift is at the far end.
    train-stop-pisa:
      target: Questo treno ferma a Pisa?
      english: Does this train stop at Pisa?
      responses:
        - target: Sì, salga.
          meaning: Yes, get on.
        - target: No, prenda il prossimo.
          meaning: No, take the next one.
    where-coach-five-stop:
      target: Dove si ferma la carrozza cinque?
      english: Where does coach five stop?
      responses:
        - target: In testa al treno.
          meaning: At the front of the train.
        - target: In coda.
          meaning: At the rear.
    left-luggage-office:
      target: C’è un deposito bagagli?
      english: Is there a left-luggage office?
      responses:
        - target: Lungo il primo binario.
          meaning: Along platform one.
        - target: No, ce n’è uno privato fuori.
          meaning: No, there’s a private one outside.
    booked-wheelchair-assistance:
      target: Ho prenotato l’assistenza per la sedia a rotelle.
      english: I’ve booked wheelchair assistance.
      responses:
        - target: La aspettano alla Sala Blu.
          meaning: They’re expecting you at the Sala Blu assistance office.
        - target: Chiamo il collega.
          meaning: I’ll call my colleague.
    waiting-room:
      target: C’è una sala d’attesa?
      english: Is there a waiting room?
      responses:
        - target: Accanto al bar.
          meaning: Next to the café.
        - target: Solo le panchine.
          meaning: Only the benches.
    train-leaving-different-platform:
      speakerRole: staff
      target: Il treno parte da un altro binario.
      english: The train is leaving from a different platform.
      responses:
        - target: Da quale?
          meaning: Which one?
        - target: Faccio in tempo?
          meaning: Will I make it?
  On board:
    tickets-please:
      speakerRole: staff
      target: Biglietti, prego.
      english: Tickets, please.
      responses:
        - target: Ce l’ho sul telefono.
          meaning: I have it on my phone.
        - target: Un attimo, lo cerco.
          meaning: One moment, I’ll find it.
    sorry-think-seat:
      target: Scusi, credo che questo sia il mio posto.
      english: Sorry, I think this is my seat.
      responses:
        - target: Ha ragione, mi sposto.
          meaning: You’re right, I’ll move.
        - target: Questa è la carrozza quattro.
          meaning: This is coach four.
    where-put-big-case:
      target: Dove metto la valigia grande?
      english: Where do I put my big case?
      responses:
        - target: Tra i sedili.
          meaning: Between the seats.
        - target: All’inizio della carrozza.
          meaning: At the start of the coach.
    buffet-car:
      target: C’è la carrozza bar?
      english: Is there a buffet car?
      responses:
        - target: Sì, la tre.
          meaning: Yes, coach three.
        - target: Solo i distributori.
          meaning: Only vending machines.
    whats-next-station:
      target: Qual è la prossima stazione?
      english: What’s the next station?
      responses:
        - target: Padova, tra dieci minuti.
          meaning: Padua, in ten minutes.
        - target: È il capolinea.
          meaning: It’s the end of the line.
    ticket-hasnt-been-validated:
      speakerRole: staff
      target: Questo biglietto non è convalidato.
      english: This ticket hasn’t been validated.
      responses:
        - target: La macchinetta era guasta.
          meaning: The machine was broken.
        - target: Non lo sapevo, cosa devo fare?
          meaning: I didn’t know. What should I do?
    buy-ticket-board:
      target: Posso fare il biglietto a bordo?
      english: Can I buy a ticket on board?
      responses:
        - target: Sì, ma costa di più.
          meaning: Yes, but it costs more.
        - target: Cerchi subito il capotreno.
          meaning: Find the conductor at once.
    help-get-case-down:
      target: Mi aiuta a tirare giù la valigia?
      english: Could you help me get my case down?
      responses:
        - target: Questa blu?
          meaning: This blue one?
        - target: Non riesco, ho mal di schiena.
          meaning: I can’t, I have a bad back.
  Problems:
    how-late:
      target: Quanto ritardo ha?
      english: How late is it?
      responses:
        - target: Quaranta minuti.
          meaning: Forty minutes.
        - target: Per ora è in orario.
          meaning: It’s on time so far.
    missed-connection:
      target: Ho perso la coincidenza.
      english: I’ve missed my connection.
      responses:
        - target: La metto sul prossimo.
          meaning: I’ll put you on the next one.
        - target: Vada all’assistenza clienti.
          meaning: Go to customer services.
    strike-today:
      target: Oggi c’è sciopero?
      english: Is there a strike today?
      responses:
        - target: Sì, fino alle cinque.
          meaning: Yes, until five.
        - target: Sì, ma il suo treno è garantito.
          meaning: Yes, but your train is guaranteed to run.
    train-been-cancelled:
      speakerRole: staff
      target: Il treno è stato soppresso.
      english: The train has been cancelled.
      responses:
        - target: Quando parte il prossimo?
          meaning: When does the next one leave?
        - target: Vorrei il rimborso.
          meaning: I’d like a refund.
    where-replacement-bus-leave:
      target: Da dove parte l’autobus sostitutivo?
      english: Where does the replacement bus leave from?
      responses:
        - target: Dal piazzale qui davanti.
          meaning: From the forecourt.
        - target: Segua il collega.
          meaning: Follow my colleague.
    am-entitled-compensation-delay:
      target: Ho diritto a un rimborso per il ritardo?
      english: Am I entitled to compensation for the delay?
      responses:
        - target: Sì, lo chieda sul sito.
          meaning: Yes, claim on the website.
        - target: No, è meno di un’ora.
          meaning: No, it’s under an hour.
    wrong-train:
      target: Ho sbagliato treno.
      english: I’m on the wrong train.
      responses:
        - target: Scenda alla prossima.
          meaning: Get off at the next stop.
        - target: Mi mostri il biglietto.
          meaning: Show me your ticket.
    machine-didnt-print-ticket:
      target: La macchinetta non ha stampato il biglietto.
      english: The machine didn’t print my ticket.
      responses:
        - target: Ha la ricevuta?
          meaning: Do you have the receipt?
        - target: Mi indichi quale.
          meaning: Show me which one.
    left-rucksack-train:
      target: Ho lasciato lo zaino sul treno.
      english: I left my rucksack on the train.
      responses:
        - target: Che treno e che carrozza?
          meaning: Which train and coach?
        - target: Avviso il capotreno.
          meaning: I’ll alert the conductor.
    ticket-wont-open-gate:
      target: Il mio biglietto non apre il varco.
      english: My ticket won’t open the gate.
      responses:
        - target: Passi di qua.
          meaning: Come through here.
        - target: Avvicini il codice al lettore.
          meaning: Hold the code to the reader.
    valid-next-train-too:
      target: Vale anche sul treno dopo?
      english: Is it valid on the next train too?
      responses:
        - target: Prima deve cambiare l’orario.
          meaning: You need to change the time first.
        - target: No, solo su questo.
          meaning: No, only on this one.
