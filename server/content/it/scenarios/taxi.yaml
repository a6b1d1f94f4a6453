note: >-
  Taxis wait at ranks or come by phone; they rarely stop when hailed. Ask about fixed fares before setting off, and round up if you wish to
  tip.
countryNotes:
  - countryCodes: [IT]
    text: >-
      Licensed taxis are white. If you ring for one, the meter may start before it arrives.
sections:
  Finding a taxi:
    wheres-taxi-rank:
      intent: ask_taxi_rank
      target: Dov’è il posteggio dei taxi?
      english: Where’s the taxi rank?
      responses:
        - target: Davanti alla stazione.
          meaning: In front of the station.
        - target: Qui conviene telefonare.
          meaning: It’s best to phone here.
    are-you-free:
      target: È libero?
      english: Are you free?
      responses:
        - target: Sì, salga pure.
          meaning: Yes, hop in.
        - target: Prenda il primo della fila.
          meaning: Take the first in the line.
    send-taxi-address:
      target: Mi manda un taxi a questo indirizzo?
      english: Can you send a taxi to this address?
      responses:
        - target: Arriva in cinque minuti.
          meaning: It’ll be there in five minutes.
        - target: Non ci sono auto disponibili.
          meaning: There are no cars available.
    was-who-called:
      speakerRole: staff
      target: È lei che ha chiamato?
      english: Was it you who called?
      responses:
        - target: Sì, sono io.
          meaning: Yes, that’s me.
        - target: No, ma mi serve un taxi.
          meaning: No, but I need a taxi.
    five-fit:
      intent: ask_taxi_capacity
      target: Siamo in {count}, ci stiamo?
      english: There are {count} of us. Will we fit?
      slots: {count: group_size}
      responses:
        - target: Sì, ci state tutti.
          meaning: Yes, you’ll all fit.
        - target: No, serve un’altra macchina.
          meaning: No, you need another car.
    child-seat:
      intent: ask_taxi_child_seat
      target: Ha un seggiolino per bambini?
      english: Do you have a child seat?
      responses:
        - target: Ho solo il rialzo.
          meaning: I only have a booster.
        - target: Va chiesto quando prenota.
          meaning: You have to ask when booking.
    need-car-takes-wheelchair:
      intent: ask_wheelchair_taxi
      target: Ci serve un’auto per una sedia a rotelle.
      english: We need a car that takes a wheelchair.
      responses:
        - target: È pieghevole?
          meaning: Does it fold?
          answers:
            - target: Sì, si piega.
              english: Yes, it folds.
            - target: No, serve la rampa.
              english: No, we need a ramp.
        - target: Ne chiamo una con la rampa.
          meaning: I’ll call one with a ramp.
    dog-come-too:
      target: Può salire anche il cane?
      english: Can the dog come too?
      responses:
        - target: Se lo tiene in braccio.
          meaning: If you hold it on your lap.
        - target: No, chieda al collega.
          meaning: No, ask my colleague.
    ask-call-taxi:
      intent: ask_call_taxi
      target: Mi può chiamare un taxi?
      english: Could you call me a taxi?
      responses:
        - target: Certo, arriva tra poco.
          meaning: Of course, it’ll be here shortly.
        - target: Non risponde nessuno, provi al posteggio.
          meaning: Nobody’s answering. Try the rank.
    book-taxi:
      intent: book_taxi
      target: Vorrei un taxi {day} {time}.
      english: I’d like a taxi {day} {time}.
      slots: {day: for_day=tomorrow, time: at_time=06:00}
      responses:
        - target: Dove deve andare?
          meaning: Where are you going?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place=airport}
            - target: Glielo scrivo.
              english: I’ll write it down for you.
        - target: Non prendiamo prenotazioni, chiami poco prima.
          meaning: We don’t take bookings. Call shortly before.
  Setting off:
    where-to:
      speakerRole: staff
      target: Dove la porto?
      english: Where to?
      responses:
        - target: A questo albergo.
          meaning: To this hotel.
        - target: '{place}, per favore.'
          meaning: '{place}, please.'
          slots: {place: to_place=town_centre}
    to-the-airport-please:
      intent: ride_to_place
      target: '{place}, per favore.'
      english: '{place}, please.'
      slots: {place: to_place=airport}
      responses:
        - target: Va bene, salga.
          meaning: All right, get in.
        - target: A che ora deve essere lì?
          meaning: What time do you need to be there?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: at_time}
            - target: Non ho fretta.
              english: I’m not in a hurry.
    take-address:
      intent: ride_to_address
      target: Mi porti a {address}.
      english: Take me to {address}.
      slots: {address: address}
      responses:
        - target: Mi faccia leggere.
          meaning: Let me read it.
        - target: È pedonale, la lascio vicino.
          meaning: It’s pedestrianised. I’ll drop you close by.
    roughly-how-much:
      intent: ask_taxi_fare
      target: Quanto viene, più o meno?
      english: Roughly how much will it be?
      responses:
        - countryCodes: [IT]
          target: Sui quindici euro.
          meaning: About fifteen euros.
        - target: Dipende dal traffico.
          meaning: It depends on the traffic.
        - countryCodes: [CH]
          target: Sui trenta franchi.
          meaning: About thirty francs.
    fixed-fare:
      answerInput: price
      target: C’è una tariffa fissa?
      english: Is there a fixed fare?
      responses:
        - target: Sì, bagagli compresi.
          meaning: Yes, luggage included.
        - target: No, si va a tassametro.
          meaning: No, it’s on the meter.
    everyone-per-person:
      target: Il prezzo è per tutti o a persona?
      english: Is that for everyone or per person?
      responses:
        - target: Per tutta la macchina.
          meaning: For the whole car.
        - target: A testa, è un taxi collettivo.
          meaning: Each. It’s a shared taxi.
    put-meter:
      intent: ask_taxi_meter
      target: Può accendere il tassametro?
      english: Could you put the meter on?
      responses:
        - target: È già acceso.
          meaning: It’s already on.
        - target: Questa corsa è a prezzo fisso.
          meaning: This trip has a fixed price.
    pay-card-end:
      target: Posso pagare la corsa con la carta?
      english: Can I pay the fare by card?
      responses:
        - target: Sì, ho il lettore.
          meaning: Yes, I have a reader.
        - target: Sì, se c’è segnale.
          meaning: Yes, if there’s a signal.
    shall-put-cases-boot:
      speakerRole: staff
      target: Metto le valigie dietro?
      english: Shall I put the cases in the boot?
      responses:
        - target: Sì, grazie mille.
          meaning: Yes, thanks very much.
        - target: Questa la tengo con me.
          meaning: I’ll keep this one with me.
    may-sit-front:
      target: Posso sedermi davanti?
      english: May I sit in the front?
      responses:
        - target: Sì, sposto le mie cose.
          meaning: Yes, I’ll move my things.
        - target: Meglio dietro.
          meaning: The back is better.
    fasten-seat-belt:
      speakerRole: staff
      target: Allacci la cintura, per favore.
      english: Fasten your seat belt, please.
      responses:
        - target: Subito.
          meaning: Right away.
        - target: Non trovo l’attacco.
          meaning: I can’t find the buckle.
  On the way:
    make-twenty-minutes:
      target: Ce la facciamo in venti minuti?
      english: Can we make it in twenty minutes?
      responses:
        - target: Direi di sì.
          meaning: I should think so.
        - target: Difficile, è l’ora di punta.
          meaning: Unlikely, it’s rush hour.
    shall-take-ring-road:
      speakerRole: staff
      target: Prendo la tangenziale?
      english: Shall I take the ring road?
      responses:
        - target: Se è più veloce, sì.
          meaning: If it’s quicker, yes.
        - target: Preferisco la strada più corta.
          meaning: I prefer the shortest way.
    slow-down:
      intent: ask_drive_slower
      target: Può andare più piano?
      english: Could you slow down?
      responses:
        - target: Certo, mi scusi.
          meaning: Of course, sorry.
        - target: Non si sente bene?
          meaning: Are you feeling unwell?
          answers:
            - target: Ho un po’ di nausea.
              english: I feel a bit sick.
            - target: Sto bene, ma preferisco così.
              english: I’m fine, but I’d prefer it.
    turn-air-conditioning:
      target: Può accendere l’aria condizionata?
      english: Could you turn on the air conditioning?
      responses:
        - target: Sì, chiuda il finestrino.
          meaning: Yes, close the window.
        - target: Non va, apra pure.
          meaning: It isn’t working. Open a window.
    turn-radio-down:
      target: Può abbassare la radio?
      english: Could you turn the radio down?
      responses:
        - target: La spengo.
          meaning: I’ll switch it off.
        - target: Così va bene?
          meaning: Is that better?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: Ancora un po’.
              english: A bit more.
    why-going-way:
      target: Perché passiamo di qua?
      english: Why are we going this way?
      responses:
        - target: Di là ci sono i lavori.
          meaning: There are roadworks the other way.
        - target: Di là è senso unico.
          meaning: It’s one-way over there.
    stop-cash-machine:
      target: Possiamo fermarci a un bancomat?
      english: Can we stop at a cash machine?
      responses:
        - target: Ce n’è uno più avanti.
          meaning: There’s one further on.
        - target: Accetto anche la carta.
          meaning: I take cards too.
    need-pick-someone-else:
      target: Dobbiamo passare a prendere un’altra persona.
      english: We need to pick someone else up.
      responses:
        - target: In che via?
          meaning: In which street?
          answers:
            - target: A {address}.
              english: At {address}.
              slots: {address: address}
            - target: Glielo mostro sulla mappa.
              english: I’ll show you on the map.
        - target: Allora non vale il prezzo fisso.
          meaning: Then the fixed fare doesn’t apply.
    pull-over-going-sick:
      intent: ask_pull_over
      target: Accosti, mi viene da vomitare.
      english: Pull over, I’m going to be sick.
      responses:
        - target: Mi fermo subito.
          meaning: I’m stopping now.
        - target: Prenda questo sacchetto.
          meaning: Take this bag.
    first-time-here:
      speakerRole: staff
      target: È la prima volta qui?
      english: Is it your first time here?
      responses:
        - target: Sì, è bellissimo.
          meaning: Yes, it’s beautiful.
        - target: No, ci torno spesso.
          meaning: No, I come back often.
    much-further:
      answerInput: number
      target: Manca molto?
      english: Is it much further?
      responses:
        - target: Siamo quasi arrivati.
          meaning: We’re nearly there.
        - target: Ancora dieci minuti.
          meaning: Another ten minutes.
  Arriving and paying:
    drop-here:
      intent: ask_stop_here
      target: Mi lasci pure qui.
      english: You can drop me here.
      responses:
        - target: Attenzione ai motorini.
          meaning: Watch out for scooters.
        - target: Qui non posso, giro l’angolo.
          meaning: I can’t here. I’ll go round the corner.
    wait-five-minutes:
      intent: ask_taxi_wait
      target: Mi può aspettare {wait}?
      english: Can you wait {wait} for me?
      slots: {wait: minute_count=5}
      responses:
        - target: Sì, ma il tassametro corre.
          meaning: Yes, but the meter keeps running.
        - target: No, ho un’altra corsa.
          meaning: No, I have another fare.
    thats-eighteen-euros:
      speakerRole: staff
      countryCodes: [IT]
      target: Sono diciotto euro.
      english: That’s eighteen euros.
      responses:
        - target: Faccia venti.
          meaning: Make it twenty.
        - target: Pago con la carta.
          meaning: I’ll pay by card.
    receipt-licence-number:
      target: Mi fa la ricevuta con il numero di licenza?
      english: Can I have a receipt with your licence number?
      responses:
        - target: Ecco, è scritto in alto.
          meaning: Here, it’s at the top.
        - target: Scrivo anche il percorso?
          meaning: Shall I put the route too?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, non serve.
              english: No, there’s no need.
    keep-change:
      intent: leave_tip
      target: Tenga pure il resto.
      english: Keep the change.
      responses:
        - target: Grazie, buona giornata.
          meaning: Thanks, have a good day.
        - target: Gentilissimo, buon viaggio.
          meaning: Very kind. Have a good trip.
    come-back-eleven:
      target: Può tornare a prenderci {time}?
      english: Can you come back for us {time}?
      slots: {time: at_time=23:00}
      responses:
        - target: Sì, ecco il mio numero.
          meaning: Yes, here’s my number.
        - target: Finisco il turno, chiami la centrale.
          meaning: My shift’s ending. Call the office.
    thats-thirty-francs:
      speakerRole: staff
      countryCodes: [CH]
      target: Sono trenta franchi.
      english: That’s thirty francs.
      responses:
        - target: Ecco a lei.
          meaning: Here you are.
        - target: Posso pagare in euro?
          meaning: Can I pay in euros?
    ask-wait-until-inside:
      intent: ask_wait_until_inside
      target: Per favore, aspetti che io entri.
      english: Please wait until I’m inside.
      responses:
        - target: Certo, aspetto qui.
          meaning: Of course, I’ll wait here.
        - target: Qui non posso fermarmi, aspetto all’angolo.
          meaning: I can’t stop here; I’ll wait at the corner.
  Problems:
    isnt-right-address:
      target: Non è l’indirizzo giusto.
      english: This isn’t the right address.
      responses:
        - target: Che numero civico?
          meaning: What house number?
          answers:
            - target: Il numero {number}.
              english: Number {number}.
              slots: {number: number=10}
            - target: Glielo mostro sul telefono.
              english: I’ll show you on my phone.
        - target: L’ingresso è sul retro.
          meaning: The entrance is at the back.
    why-more-than-meter:
      target: Perché è più di quanto segna il tassametro?
      english: Why is it more than the meter shows?
      responses:
        - target: C’è il supplemento bagagli.
          meaning: There’s a luggage supplement.
        - target: È il pedaggio.
          meaning: That’s the toll.
    may-see-fare-table:
      target: Posso vedere il tariffario?
      english: May I see the fare table?
      responses:
        - target: È dietro il sedile.
          meaning: It’s behind the seat.
        - target: Eccolo, è anche in inglese.
          meaning: Here, it’s in English too.
    dispute-taxi-fare:
      intent: dispute_taxi_fare
      target: È più di quanto avevamo concordato.
      english: That’s more than we agreed.
      responses:
        - target: C’è il supplemento notturno.
          meaning: There’s a night supplement.
        - target: Va bene, facciamo come detto.
          meaning: All right, we’ll stick to what we said.
    gave-fifty-euros:
      countryCodes: [IT]
      target: Le ho dato {amount}.
      english: I gave you {amount}.
      slots: {amount: euro_amount=50}
      responses:
        - target: Ha ragione, ecco il resto.
          meaning: You’re right, here’s your change.
        - target: Aspetti, controllo.
          meaning: Wait, I’ll check.
    left-bag-taxis:
      intent: report_left_in_taxi
      target: Ho dimenticato {item} in un vostro taxi.
      english: I left {item} in one of your taxis.
      slots: {item: portable_belonging=handbag}
      responses:
        - target: Ricorda la sigla?
          meaning: Do you remember the taxi’s call sign?
          answers:
            - target: È sulla ricevuta.
              english: It’s on the receipt.
            - target: Non ricordo.
              english: I don’t remember.
        - target: A che ora era la corsa?
          meaning: What time was the trip?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: around_time}
            - target: Non ricordo.
              english: I don’t remember.
