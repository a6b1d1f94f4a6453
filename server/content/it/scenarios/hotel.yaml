note: >-
  Hotels must register every guest, so have everyone’s passport ready. Most towns add a tourist tax, often paid
  separately. A “matrimoniale” has a double bed, while a “doppia” may have two singles.
sections:
  Checking in:
    good-evening-booking:
      target: Buonasera, ho una prenotazione.
      english: Good evening, I have a booking.
      responses:
        - target: Il cognome, per favore?
          meaning: Your surname, please?
        - target: Mi mostra la conferma?
          meaning: Can you show me the confirmation?
    room-tonight:
      target: Avete una camera per stanotte?
      english: Do you have a room for tonight?
      responses:
        - target: Singola o matrimoniale?
          meaning: Single or double?
        - target: Siamo pieni, mi dispiace.
          meaning: We’re full, I’m sorry.
    need-everyones:
      speakerRole: staff
      target: Mi servono i documenti di tutti.
      english: I need everyone’s ID.
      responses:
        - target: Ecco i passaporti.
          meaning: Here are the passports.
        - target: Quando ce li ridà?
          meaning: When will we get them back?
    how-many-nights-staying:
      speakerRole: staff
      target: Quante notti si ferma?
      english: How many nights are you staying?
      responses:
        - target: Tre notti.
          meaning: Three nights.
        - target: Solo una.
          meaning: Just one.
    how-much-per-night:
      target: Quanto costa a notte?
      english: How much is it per night?
      responses:
        - target: Centoventi con colazione.
          meaning: A hundred and twenty with breakfast.
        - target: Dipende dalle date.
          meaning: It depends on the dates.
    room-ready-yet:
      target: La camera è già pronta?
      english: Is the room ready yet?
      responses:
        - target: Sì, al secondo piano.
          meaning: Yes, on the second floor.
        - target: Dalle due, lasci pure i bagagli.
          meaning: From two. You can leave your luggage.
    twin-beds:
      target: Vorremmo due letti separati.
      english: We’d like twin beds.
      responses:
        - target: Li faccio dividere.
          meaning: I’ll have them separated.
        - target: Ho solo matrimoniali.
          meaning: I only have doubles.
    doesnt-face-street:
      target: Ne ha una che non dà sulla strada?
      english: Do you have one that doesn’t face the street?
      responses:
        - target: Sì, sul cortile.
          meaning: Yes, on the courtyard.
        - target: Solo da domani.
          meaning: Only from tomorrow.
    add-cot:
      target: Si può aggiungere una culla?
      english: Can you add a cot?
      responses:
        - target: Sì, è gratuita.
          meaning: Yes, it’s free.
        - target: Serve una camera più grande.
          meaning: You’d need a bigger room.
    is-there-a-lift:
      target: C’è l’ascensore?
      english: Is there a lift?
      responses:
        - target: Dietro le scale.
          meaning: Behind the stairs.
        - target: No, la aiuto con le valigie.
          meaning: No, I’ll help with your cases.
    where-park:
      target: Dove posso parcheggiare?
      english: Where can I park?
      responses:
        - target: Nel nostro garage, a pagamento.
          meaning: In our garage, for a fee.
        - target: Fuori dalle mura.
          meaning: Outside the walls.
    register-number-plate-restricted:
      target: Registrate voi la targa per la zona a traffico limitato?
      english: Will you register my number plate for the restricted traffic zone?
      responses:
        - target: Sì, me la scriva qui.
          meaning: Yes, write it here.
        - target: No, deve farlo il garage.
          meaning: No, the garage has to do it.
    signature-here:
      speakerRole: staff
      target: Una firma qui, per favore.
      english: A signature here, please.
      responses:
        - target: Ha una penna?
          meaning: Do you have a pen?
        - target: Che cosa sto firmando?
          meaning: What am I signing?
  During your stay:
    what-time-breakfast:
      target: A che ora è la colazione?
      english: What time is breakfast?
      responses:
        - target: Dalle sette alle dieci.
          meaning: From seven to ten.
        - target: Dalle otto, al bar di fronte.
          meaning: From eight, at the café opposite.
    whats-wi-fi-password:
      target: Qual è la password del wifi?
      english: What’s the Wi-Fi password?
      responses:
        - target: È scritta sulla chiave.
          meaning: It’s written on the key.
        - target: Basta il numero della camera.
          meaning: Just use your room number.
    how-get-if-back:
      target: Come entro se torno tardi?
      english: How do I get in if I’m back late?
      responses:
        - target: Suoni, c’è il portiere.
          meaning: Ring, there’s a porter.
        - target: Con questo codice.
          meaning: With this code.
    what-room-number:
      speakerRole: staff
      target: Che numero di camera?
      english: What room number?
      responses:
        - target: La dodici.
          meaning: Twelve.
        - target: Non ricordo, le do il nome.
          meaning: I don’t remember. I’ll give you my name.
    may-more-towels:
      target: Posso avere altri asciugamani?
      english: May I have more towels?
      responses:
        - target: Glieli mando su.
          meaning: I’ll send them up.
        - target: Guardi nell’armadio.
          meaning: Look in the wardrobe.
    another-blanket:
      target: Mi servirebbe un’altra coperta.
      english: I could do with another blanket.
      responses:
        - target: Anche un cuscino?
          meaning: A pillow too?
        - target: La porto tra poco.
          meaning: I’ll bring one shortly.
    do-you-have-a-kettle:
      target: Avete un bollitore?
      english: Do you have a kettle?
      responses:
        - target: Gliene presto uno.
          meaning: I’ll lend you one.
        - target: No, chieda l’acqua calda al bar.
          meaning: No, ask for hot water at the bar.
    lend-adaptor:
      target: Mi presta un adattatore?
      english: Could you lend me an adaptor?
      responses:
        - target: Per la spina inglese?
          meaning: For a British plug?
        - target: Li vendono qui accanto.
          meaning: They sell them next door.
    laundry-service:
      target: Fate servizio di lavanderia?
      english: Do you have a laundry service?
      responses:
        - target: Sì, riconsegniamo domani sera.
          meaning: Yes, you’ll have it back tomorrow evening.
        - target: C’è una lavanderia all’angolo.
          meaning: There’s a launderette on the corner.
    where-go-dinner:
      target: Lei dove andrebbe a cena?
      english: Where would you go for dinner?
      responses:
        - target: Alla trattoria qui dietro.
          meaning: The trattoria just behind here.
        - target: Glielo segno sulla cartina.
          meaning: I’ll mark it on the map.
    may-clean-room:
      speakerRole: staff
      target: Possiamo rifare la camera?
      english: May we clean the room?
      responses:
        - target: Sì, stiamo uscendo.
          meaning: Yes, we’re going out.
        - target: Più tardi, per favore.
          meaning: Later, please.
    wake-six:
      target: Mi può svegliare alle sei?
      english: Can you wake me at six?
      responses:
        - target: La chiamiamo in camera.
          meaning: We’ll ring your room.
        - target: A quell’ora non c’è nessuno.
          meaning: Nobody is here at that hour.
  Problems:
    air-conditioning-isnt-working:
      target: L’aria condizionata non funziona.
      english: The air conditioning isn’t working.
      responses:
        - target: La finestra è chiusa?
          meaning: Is the window shut?
        - target: Mando il tecnico.
          meaning: I’ll send the technician.
    theres-no-hot-water:
      target: Non c’è acqua calda.
      english: There’s no hot water.
      responses:
        - target: La lasci scorrere un po’.
          meaning: Let it run for a bit.
        - target: Stanno riparando la caldaia.
          meaning: They’re fixing the boiler.
    key-doesnt-work:
      target: La chiave non apre.
      english: The key doesn’t work.
      responses:
        - target: Gliela riattivo.
          meaning: I’ll reactivate it.
        - target: Salgo con lei.
          meaning: I’ll come up with you.
    too-noisy-change-rooms:
      target: C’è troppo rumore, posso cambiare camera?
      english: It’s too noisy. Can I change rooms?
      responses:
        - target: Ne ho una all’ultimo piano.
          meaning: I have one on the top floor.
        - target: Stanotte purtroppo no.
          meaning: Not tonight, unfortunately.
    shower-drain-blocked:
      target: Lo scarico della doccia è otturato.
      english: The shower drain is blocked.
      responses:
        - target: Mando subito qualcuno.
          meaning: I’ll send someone right away.
        - target: Le diamo un’altra stanza.
          meaning: We’ll give you another room.
    anything-mosquitoes:
      target: Avete qualcosa contro le zanzare?
      english: Do you have anything for mosquitoes?
      responses:
        - target: Ecco, va nella presa.
          meaning: Here, it plugs in.
        - target: No, provi in farmacia.
          meaning: No, try the pharmacy.
    pulled-bathroom-alarm-cord:
      target: Ho tirato il cordino del bagno per sbaglio.
      english: I pulled the bathroom alarm cord by mistake.
      responses:
        - target: Capita a tutti!
          meaning: Everybody does it!
        - target: Spengo l’allarme da qui.
          meaning: I’ll turn off the alarm from here.
  Checking out:
    when-check-out:
      target: Entro che ora devo lasciare la camera?
      english: When do I have to check out?
      responses:
        - target: Entro le undici.
          meaning: By eleven.
        - target: Può restare fino a mezzogiorno.
          meaning: You can stay until noon.
    stay-extra-night:
      target: Posso fermarmi una notte in più?
      english: Can I stay an extra night?
      responses:
        - target: Sì, nella stessa camera.
          meaning: Yes, in the same room.
        - target: Domani è tutto occupato.
          meaning: We’re full tomorrow.
    settle-bill:
      target: Vorrei saldare il conto.
      english: I’d like to settle the bill.
      responses:
        - target: Resta solo la tassa di soggiorno.
          meaning: Only the tourist tax is left.
        - target: È già tutto pagato.
          meaning: It’s all paid already.
    did-anything-minibar:
      speakerRole: staff
      target: Ha preso qualcosa dal frigobar?
      english: Did you have anything from the minibar?
      responses:
        - target: No, niente.
          meaning: No, nothing.
        - target: Due bottiglie d’acqua.
          meaning: Two bottles of water.
    theres-tourist-tax-pay:
      speakerRole: staff
      target: C’è da pagare la tassa di soggiorno.
      english: There’s the tourist tax to pay.
      responses:
        - target: Quant’è a persona?
          meaning: How much per person?
        - target: Pagano anche i bambini?
          meaning: Do children pay too?
    whats-charge:
      target: Che cos’è questo addebito?
      english: What’s this charge?
      responses:
        - target: È il parcheggio.
          meaning: That’s the parking.
        - target: Un errore, lo tolgo.
          meaning: A mistake. I’ll remove it.
    leave-cases-until-evening:
      target: Possiamo lasciare le valigie fino a stasera?
      english: Can we leave our cases until this evening?
      responses:
        - target: Sì, ecco la ricevuta.
          meaning: Yes, here’s your ticket.
        - target: Solo fino alle sei.
          meaning: Only until six.
    book-taxi-tomorrow-morning:
      target: Mi prenota un taxi per domattina?
      english: Could you book me a taxi for tomorrow morning?
      responses:
        - target: Per che ora?
          meaning: For what time?
        - target: Stazione o aeroporto?
          meaning: Station or airport?
    left-charger-room:
      target: Ho dimenticato il caricatore in camera.
      english: I left my charger in the room.
      responses:
        - target: Salga pure a prenderlo.
          meaning: Go up and get it.
        - target: Chiedo alla cameriera.
          meaning: I’ll ask the housekeeper.
