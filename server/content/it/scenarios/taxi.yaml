note: >-
  Licensed taxis in Italy are white and wait at ranks or come by phone; they rarely stop when hailed. If you ring for
  one, the meter may start before it arrives. Ask about fixed fares before setting off, and round up if you wish to tip.
sections:
  Finding a taxi:
    wheres-taxi-rank:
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
      target: Siamo in cinque, ci stiamo?
      english: There are five of us. Will we fit?
      responses:
        - target: Sì, ho sei posti.
          meaning: Yes, I have six seats.
        - target: No, servono due macchine.
          meaning: No, you need two cars.
    child-seat:
      target: Ha un seggiolino per bambini?
      english: Do you have a child seat?
      responses:
        - target: Ho solo il rialzo.
          meaning: I only have a booster.
        - target: Va chiesto quando prenota.
          meaning: You have to ask when booking.
    need-car-takes-wheelchair:
      target: Ci serve un’auto per una sedia a rotelle.
      english: We need a car that takes a wheelchair.
      responses:
        - target: È pieghevole?
          meaning: Does it fold?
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
  Setting off:
    where-to:
      speakerRole: staff
      target: Dove la porto?
      english: Where to?
      responses:
        - target: A questo albergo.
          meaning: To this hotel.
        - target: In centro, per favore.
          meaning: To the centre, please.
    to-the-airport-please:
      target: All’aeroporto, per favore.
      english: To the airport, please.
      responses:
        - target: Con che compagnia vola?
          meaning: Which airline are you flying with?
        - target: A che ora ha il volo?
          meaning: What time is your flight?
    take-address:
      target: Mi porti a questo indirizzo.
      english: Take me to this address.
      responses:
        - target: Mi faccia leggere.
          meaning: Let me read it.
        - target: È pedonale, la lascio vicino.
          meaning: It’s pedestrianised. I’ll drop you close by.
    roughly-how-much:
      target: Quanto viene, più o meno?
      english: Roughly how much will it be?
      responses:
        - target: Sui quindici euro.
          meaning: About fifteen euros.
        - target: Dipende dal traffico.
          meaning: It depends on the traffic.
    fixed-fare:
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
      target: Può andare più piano?
      english: Could you slow down?
      responses:
        - target: Certo, mi scusi.
          meaning: Of course, sorry.
        - target: Non si sente bene?
          meaning: Are you feeling unwell?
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
        - target: Allora non vale il prezzo fisso.
          meaning: Then the fixed fare doesn’t apply.
    pull-over-going-sick:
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
      target: Manca molto?
      english: Is it much further?
      responses:
        - target: Siamo quasi arrivati.
          meaning: We’re nearly there.
        - target: Ancora dieci minuti.
          meaning: Another ten minutes.
  Arriving and paying:
    drop-here:
      target: Mi lasci pure qui.
      english: You can drop me here.
      responses:
        - target: Attenzione ai motorini.
          meaning: Watch out for scooters.
        - target: Qui non posso, giro l’angolo.
          meaning: I can’t here. I’ll go round the corner.
    wait-five-minutes:
      target: Mi può aspettare cinque minuti?
      english: Can you wait five minutes for me?
      responses:
        - target: Sì, ma il tassametro corre.
          meaning: Yes, but the meter keeps running.
        - target: No, ho un’altra corsa.
          meaning: No, I have another fare.
    isnt-right-address:
      target: Non è l’indirizzo giusto.
      english: This isn’t the right address.
      responses:
        - target: Che numero civico?
          meaning: What house number?
        - target: L’ingresso è sul retro.
          meaning: The entrance is at the back.
    thats-eighteen-euros:
      speakerRole: staff
      target: Sono diciotto euro.
      english: That’s eighteen euros.
      responses:
        - target: Faccia venti.
          meaning: Make it twenty.
        - target: Pago con la carta.
          meaning: I’ll pay by card.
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
    receipt-licence-number:
      target: Mi fa la ricevuta con il numero di licenza?
      english: Can I have a receipt with your licence number?
      responses:
        - target: Ecco, è scritto in alto.
          meaning: Here, it’s at the top.
        - target: Scrivo anche il percorso?
          meaning: Shall I put the route too?
    gave-fifty-euros:
      target: Le ho dato cinquanta euro.
      english: I gave you fifty euros.
      responses:
        - target: Ha ragione, ecco il resto.
          meaning: You’re right, here’s your change.
        - target: Aspetti, controllo.
          meaning: Wait, I’ll check.
    keep-change:
      target: Tenga pure il resto.
      english: Keep the change.
      responses:
        - target: Grazie, buona giornata.
          meaning: Thanks, have a good day.
        - target: Gentilissimo, buon viaggio.
          meaning: Very kind. Have a good trip.
    come-back-eleven:
      target: Può tornare a prenderci alle undici?
      english: Can you come back for us at eleven?
      responses:
        - target: Sì, ecco il mio numero.
          meaning: Yes, here’s my number.
        - target: Finisco il turno, chiami la centrale.
          meaning: My shift’s ending. Call the office.
    left-bag-taxis:
      target: Ho dimenticato una borsa in un vostro taxi.
      english: I left a bag in one of your taxis.
      responses:
        - target: Ricorda la sigla?
          meaning: Do you remember the taxi’s call sign?
        - target: A che ora era la corsa?
          meaning: What time was the trip?
