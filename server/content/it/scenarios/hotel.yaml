note: >-
  Hotels must register every guest, so have everyone’s passport ready. Most towns add a tourist tax, often paid separately. A “matrimoniale”
  has a double bed, while a “doppia” may have two singles.
sections:
  Checking in:
    check-in-hotel:
      intent: check_in_hotel
      target: Ho una prenotazione a nome {name}.
      english: I have a booking in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Eccola, mi dà un documento?
          meaning: Here it is. May I have some ID?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: Un attimo, lo cerco.
              english: One moment, I’ll find it.
        - target: Mi mostra la conferma?
          meaning: Can you show me the confirmation?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: Un attimo, la cerco.
              english: One moment, I’ll find it.
    good-evening-booking:
      target: Buonasera, ho una prenotazione.
      english: Good evening, I have a booking.
      responses:
        - target: Il cognome, per favore?
          meaning: Your surname, please?
          answers:
            - target: '{name}.'
              english: '{name}.'
              slots: {name: surname}
            - target: Glielo scrivo.
              english: I’ll write it down for you.
        - target: Mi mostra la conferma?
          meaning: Can you show me the confirmation?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: Un attimo, la cerco.
              english: One moment, I’ll find it.
    room-tonight:
      target: Avete una camera per stanotte?
      english: Do you have a room for tonight?
      responses:
        - target: Singola o matrimoniale?
          meaning: Single or double?
          answers:
            - target: Singola, grazie.
              english: A single, please.
            - target: Matrimoniale, grazie.
              english: A double, please.
            - target: Con due letti.
              english: With two beds.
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
        - target: '{nights}.'
          meaning: '{nights}.'
          slots: {nights: night_count}
        - target: Solo una.
          meaning: Just one.
    how-much-per-night:
      intent: ask_room_price
      target: Quanto costa a notte?
      english: How much is it per night?
      responses:
        - target: Centoventi con colazione.
          meaning: A hundred and twenty with breakfast.
        - target: Dipende dalle date.
          meaning: It depends on the dates.
    room-ready-yet:
      intent: ask_room_ready
      target: La camera è già pronta?
      english: Is the room ready yet?
      responses:
        - target: Sì, al secondo piano.
          meaning: Yes, on the second floor.
        - target: Dalle due, lasci pure i bagagli.
          meaning: From two. You can leave your luggage.
    where-park:
      intent: ask_hotel_parking
      target: Dove posso parcheggiare?
      english: Where can I park?
      responses:
        - target: Nel nostro garage, a pagamento.
          meaning: In our garage, for a fee.
        - target: Fuori dalle mura.
          meaning: Outside the walls.
    register-number-plate-restricted:
      countryCodes: [IT]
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
    ask-room-for-nights:
      intent: ask_room_for_nights
      target: Avete una camera per {people} per {nights}?
      english: Do you have a room for {people} for {nights}?
      slots: {people: person_count, nights: night_count}
      responses:
        - target: Da quando?
          meaning: From when?
          answers:
            - target: Da stasera.
              english: From tonight.
            - target: Arrivo {day}.
              english: I arrive {day}.
              slots: {day: on_day}
        - target: Siamo al completo, mi dispiace.
          meaning: We’re full, I’m sorry.
    ask-breakfast-included:
      intent: ask_breakfast_included
      target: La colazione è inclusa?
      english: Is breakfast included?
      responses:
        - target: Sì, è compresa.
          meaning: Yes, it’s included.
        - target: No, si paga a parte.
          meaning: No, it’s extra.
  The room:
    ask-double-bed:
      intent: ask_double_bed
      target: Vorremmo un letto matrimoniale.
      english: We’d like a double bed.
      responses:
        - target: Sì, la camera è matrimoniale.
          meaning: Yes, it’s a double room.
        - target: Posso unire due letti singoli.
          meaning: I can put two singles together.
    twin-beds:
      intent: ask_twin_beds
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
      intent: ask_cot
      target: Si può aggiungere una culla?
      english: Can you add a cot?
      responses:
        - target: Sì, è gratuita.
          meaning: Yes, it’s free.
        - target: Serve una camera più grande.
          meaning: You’d need a bigger room.
    is-there-a-lift:
      intent: ask_hotel_lift
      target: C’è l’ascensore?
      english: Is there a lift?
      responses:
        - target: Dietro le scale.
          meaning: Behind the stairs.
        - target: No, la aiuto con le valigie.
          meaning: No, I’ll help with your cases.
    ask-accessible-room:
      intent: ask_accessible_room
      target: Mi serve una camera accessibile in sedia a rotelle, con doccia a filo pavimento.
      english: I need a wheelchair-accessible room with a roll-in shower.
      responses:
        - target: Ne abbiamo una al piano terra.
          meaning: We have one on the ground floor.
        - target: Purtroppo le docce hanno un gradino.
          meaning: The showers have a step, I’m afraid.
    ask-adjacent-rooms:
      intent: ask_adjacent_rooms
      target: Possiamo avere camere una accanto all’altra?
      english: Could we have rooms next to each other?
      responses:
        - target: Sì, ne ho due vicine.
          meaning: Yes, I have two side by side.
        - target: No, ma sono sullo stesso piano.
          meaning: No, but they’re on the same floor.
    ask-ground-floor-room:
      intent: ask_ground_floor_room
      target: Posso avere una camera al piano terra?
      english: Could I have a room on the ground floor?
      responses:
        - target: Sì, ce n’è una libera.
          meaning: Yes, there’s one free.
        - target: No, ma c’è l’ascensore.
          meaning: No, but there’s a lift.
    ask-door-width:
      intent: ask_door_width
      target: Quanti centimetri è larga la porta?
      english: How wide is the door, in centimetres?
      responses:
        - target: Ottanta centimetri.
          meaning: Eighty centimetres.
        - target: Non lo so, vado a misurarla.
          meaning: I don’t know; I’ll go and measure it.
    ask-walk-in-shower:
      intent: ask_walk_in_shower
      target: Avete una camera con doccia a filo pavimento?
      english: Do you have a room with a walk-in shower?
      responses:
        - target: Sì, ce n’è una libera.
          meaning: Yes, there’s one free.
        - target: C’è la doccia, ma con un piccolo gradino.
          meaning: There’s a shower, but it has a small step.
        - target: No, abbiamo solo camere con vasca.
          meaning: No, we only have rooms with a bath.
  Changes and payment:
    state-already-paid:
      intent: state_already_paid
      target: Ho già pagato.
      english: I’ve already paid.
      responses:
        - target: Ha ragione, mi scusi.
          meaning: You’re right, I’m sorry.
        - target: Ha la ricevuta?
          meaning: Do you have the receipt?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: Gliela mostro sul telefono.
              english: I’ll show you on my phone.
    cancel-booking:
      intent: cancel_booking
      target: Vorrei annullare la mia prenotazione.
      english: I’d like to cancel my booking.
      responses:
        - target: A che nome?
          meaning: In what name?
          answers:
            - target: A nome {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Glielo mostro sul telefono.
              english: I’ll show you on my phone.
        - target: Va bene, ma c’è una penale da pagare.
          meaning: All right, but there’s a cancellation fee.
    change-booking:
      intent: change_booking
      target: Posso modificare la mia prenotazione?
      english: Can I change my booking?
      responses:
        - target: Certo, per quando?
          meaning: Of course, for when?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day=tomorrow}
            - target: Glielo scrivo.
              english: I’ll write it down for you.
        - target: Mi dispiace, questa tariffa non è modificabile.
          meaning: Sorry, this rate doesn’t allow changes.
  During your stay:
    what-time-breakfast:
      intent: ask_breakfast_time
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
        - target: La numero {room}.
          meaning: Number {room}.
          slots: {room: room_number}
        - target: Non ricordo, le do il nome.
          meaning: I don’t remember. I’ll give you my name.
    laundry-service:
      intent: ask_laundry_service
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
      intent: ask_wake_up_call
      target: Mi può svegliare {time}?
      english: Can you wake me {time}?
      slots: {time: at_time=06:00}
      responses:
        - target: La chiamiamo in camera.
          meaning: We’ll ring your room.
        - target: A quell’ora non c’è nessuno.
          meaning: Nobody is here at that hour.
    ask-pool-hours:
      intent: ask_pool_hours
      target: Fino a che ora è aperta la piscina?
      english: Until what time is the pool open?
      responses:
        - target: Fino alle sette di sera.
          meaning: Until seven in the evening.
        - target: In questo periodo è chiusa.
          meaning: It’s closed at this time of year.
    ask-bike-storage:
      intent: ask_bike_storage
      target: Dove posso lasciare la bici al sicuro?
      english: Where can I leave my bike safely?
      responses:
        - target: In garage, è chiuso a chiave.
          meaning: In the garage; it’s kept locked.
        - target: Solo fuori, con il lucchetto.
          meaning: Only outside, with a lock.
    ask-dry-clothes:
      intent: ask_dry_clothes
      target: Dove posso far asciugare vestiti e scarponi bagnati?
      english: Where can I dry wet clothes and boots?
      responses:
        - target: Di sotto c’è un locale apposta.
          meaning: There’s a room for that downstairs.
        - target: Li lasci a me, ci penso io.
          meaning: Leave them with me; I’ll see to it.
  Asking for things:
    may-more-towels:
      intent: ask_more_towels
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
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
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
      intent: ask_borrow_item
      target: Mi presta {item}?
      english: Could you lend me {item}?
      slots: {item: borrowed_item}
      responses:
        - target: Certo, ecco a lei.
          meaning: Of course, here you are.
        - target: Non ne abbiamo, mi dispiace.
          meaning: We don’t have any, I’m sorry.
    ask-medicine-fridge:
      intent: ask_medicine_fridge
      target: Potete tenere le mie medicine in frigo?
      english: Could you keep my medicine in a fridge?
      responses:
        - target: Sì, ci scriva sopra il suo nome.
          meaning: Yes, write your name on it.
        - target: C’è un frigo in camera.
          meaning: There’s a fridge in your room.
  Problems:
    air-conditioning-isnt-working:
      intent: report_room_fault
      target: '{item} non funziona.'
      english: '{item} isn’t working.'
      slots: {item: fixture}
      responses:
        - target: In che camera è?
          meaning: Which room are you in?
          answers:
            - target: Nella numero {room}.
              english: In number {room}.
              slots: {room: room_number}
            - target: È scritto sulla chiave.
              english: It’s on the key.
        - target: Mando il tecnico.
          meaning: I’ll send the technician.
    theres-no-hot-water:
      intent: report_no_hot_water
      target: Non c’è acqua calda.
      english: There’s no hot water.
      responses:
        - target: La lasci scorrere un po’.
          meaning: Let it run for a bit.
        - target: Stanno riparando la caldaia.
          meaning: They’re fixing the boiler.
    key-doesnt-work:
      intent: report_key_fault
      target: La chiave non apre.
      english: The key doesn’t work.
      responses:
        - target: Gliela riattivo.
          meaning: I’ll reactivate it.
        - target: Salgo con lei.
          meaning: I’ll come up with you.
    too-noisy-change-rooms:
      intent: ask_change_room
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
    report-room-dirty:
      intent: report_room_dirty
      target: La camera non è stata pulita.
      english: The room hasn’t been cleaned.
      responses:
        - target: Ci scusi, mando subito qualcuno.
          meaning: Our apologies. I’ll send someone now.
        - target: Passano entro un’ora.
          meaning: They’ll be round within an hour.
    report-bed-bugs:
      intent: report_bed_bugs
      target: In camera ci sono le cimici dei letti.
      english: There are bedbugs in the room.
      responses:
        - target: Le cambiamo subito la camera.
          meaning: We’ll move you straight away.
        - target: Salgo a controllare.
          meaning: I’ll come up and check.
    ask-send-someone:
      intent: ask_send_someone
      target: Può mandare qualcuno a dare un’occhiata?
      english: Could you send someone to look at it?
      responses:
        - target: Mando subito qualcuno.
          meaning: I’ll send someone right away.
        - target: Il tecnico viene domani mattina.
          meaning: The technician is coming tomorrow morning.
    report-lost-room-key:
      intent: report_lost_room_key
      target: Ho perso la chiave della camera.
      english: I’ve lost my room key.
      responses:
        - target: Gliene do subito un’altra.
          meaning: I’ll give you another right away.
        - target: Mi serve un documento, per favore.
          meaning: I need some ID, please.
    ask-keep-noise-down:
      intent: ask_keep_noise_down
      target: Potete fare meno rumore, per favore?
      english: Could you keep the noise down, please?
      responses:
        - target: Ci scusi, facciamo più piano.
          meaning: Sorry, we’ll be quieter.
        - target: Abbiamo quasi finito.
          meaning: We’ve nearly finished.
  Checking out:
    when-check-out:
      intent: ask_checkout_time
      target: Entro che ora devo lasciare la camera?
      english: When do I have to check out?
      responses:
        - target: Entro le undici.
          meaning: By eleven.
        - target: Può restare fino a mezzogiorno.
          meaning: You can stay until noon.
    stay-extra-night:
      intent: ask_extra_night
      target: Posso fermarmi una notte in più?
      english: Can I stay an extra night?
      responses:
        - target: Sì, nella stessa camera.
          meaning: Yes, in the same room.
        - target: Domani è tutto occupato.
          meaning: We’re full tomorrow.
    check-out-hotel:
      intent: check_out_hotel
      answerInput: price
      target: Vorrei fare il check-out.
      english: I’d like to check out.
      responses:
        - target: Certo, mi dia la chiave.
          meaning: Of course, give me the key.
        - target: Le preparo subito il conto.
          meaning: I’ll get your bill ready now.
    settle-bill:
      answerInput: price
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
    ask-leave-luggage:
      intent: ask_leave_luggage
      target: Possiamo lasciare qui i bagagli {time}?
      english: Can we leave our luggage here {time}?
      slots: {time: until_time}
      responses:
        - target: Sì, ecco la ricevuta.
          meaning: Yes, here’s your ticket.
        - target: A quell’ora la reception è chiusa.
          meaning: Reception is closed at that hour.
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
          answers:
            - target: Deve essere qui {time}.
              english: It needs to be here {time}.
              slots: {time: at_time=07:00}
            - target: Glielo dico stasera.
              english: I’ll tell you this evening.
        - target: Stazione o aeroporto?
          meaning: Station or airport?
          answers:
            - target: Stazione.
              english: The station.
            - target: Aeroporto.
              english: The airport.
    left-charger-room:
      target: Ho dimenticato il caricatore in camera.
      english: I left my charger in the room.
      responses:
        - target: Salga pure a prenderlo.
          meaning: Go up and get it.
        - target: Chiedo alla cameriera.
          meaning: I’ll ask the housekeeper.
    ask-late-checkout:
      intent: ask_late_checkout
      answerInput: time
      target: Possiamo lasciare la camera più tardi?
      english: Can we check out later?
      responses:
        - target: Sì, fino all’una.
          meaning: Yes, until one.
        - target: No, ma potete lasciare i bagagli.
          meaning: No, but you can leave your luggage.
