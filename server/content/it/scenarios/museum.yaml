note: >-
  Greet the ticket desk and have your booking and ID ready, as major sights issue named, timed tickets. Many museums close one day a week,
  often Monday. In churches, cover shoulders and knees and keep away from services.
sections:
  Tickets:
    do-you-have-a-booking:
      speakerRole: staff
      target: Ha la prenotazione?
      english: Do you have a booking?
      responses:
        - target: Sì, ho l’ingresso {time}.
          meaning: Yes, my entry is {time}.
          slots: {time: at_time=11:00}
        - target: No, posso farla qui?
          meaning: No, can I make one here?
    two-full-price-tickets:
      intent: buy_museum_tickets
      target: '{tickets}, per favore.'
      english: '{tickets}, please.'
      slots: {tickets: full_price_count}
      responses:
        - target: Anche per la mostra?
          meaning: For the exhibition too?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, solo il museo.
              english: No, just the museum.
        - target: Il primo ingresso disponibile è alle tre.
          meaning: The first available slot is at three.
    tickets-left-today:
      target: Ci sono ancora biglietti per oggi?
      english: Are there any tickets left for today?
      responses:
        - target: Solo nel tardo pomeriggio.
          meaning: Only late afternoon.
        - target: Tutto esaurito.
          meaning: Sold out.
    which-country:
      speakerRole: staff
      target: Da che paese viene?
      english: Which country are you from?
      responses:
        - target: '{country}.'
          meaning: '{country}.'
          slots: {country: from_country}
        - target: Dagli Stati Uniti.
          meaning: The United States.
    queue-people-bookings:
      target: È questa la fila per chi ha prenotato?
      english: Is this the queue for people with bookings?
      responses:
        - target: Sì, tenga pronto il codice.
          meaning: Yes, have your code ready.
        - target: No, è dall’altra parte.
          meaning: No, it’s on the other side.
    were-late-still-go:
      target: Siamo in ritardo, possiamo entrare lo stesso?
      english: We’re late. Can we still go in?
      responses:
        - target: Per questa volta sì.
          meaning: This once, yes.
        - target: Dovete aspettare il prossimo turno.
          meaning: You must wait for the next slot.
    when-last-entry:
      intent: ask_last_entry
      target: A che ora è l’ultimo ingresso?
      english: When is last entry?
      responses:
        - target: Un’ora prima della chiusura.
          meaning: An hour before closing.
        - target: Tra dieci minuti.
          meaning: In ten minutes.
    state-online-booking:
      intent: state_online_booking
      target: Ho prenotato online.
      english: I’ve booked online.
      responses:
        - target: Mi mostri il codice e un documento.
          meaning: Show me the code and some ID.
        - target: Vada direttamente all’ingresso.
          meaning: Go straight to the entrance.
  Discounts:
    student-rate:
      intent: ask_student_discount
      target: C’è il ridotto per studenti?
      english: Is there a student rate?
      responses:
        - target: Sì, con la tessera.
          meaning: Yes, with your card.
        - countryCodes: [IT]
          target: Solo per i cittadini europei.
          meaning: Only for EU citizens.
        - target: Solo fino a venticinque anni.
          meaning: Only up to the age of twenty-five.
    children-get-free:
      intent: ask_children_free
      target: I ragazzi entrano gratis?
      english: Do children get in free?
      responses:
        - target: Sotto i diciotto anni, sì.
          meaning: Under eighteen, yes.
        - target: Pagano il ridotto.
          meaning: They pay the reduced rate.
    discount-seniors:
      intent: ask_senior_discount
      target: C’è uno sconto per gli anziani?
      english: Is there a discount for seniors?
      responses:
        - target: Dai sessantacinque anni.
          meaning: From sixty-five.
        - target: No, pagano l’intero.
          meaning: No, they pay full price.
    disabled-visitors-companion-pay:
      intent: ask_companion_free
      target: L’accompagnatore di un disabile paga?
      english: Does a disabled visitor’s companion pay?
      responses:
        - target: No, basta il certificato.
          meaning: No, just show the certificate.
        - target: Ha la tariffa ridotta.
          meaning: They get the reduced rate.
    combined-ticket:
      target: Esiste un biglietto cumulativo?
      english: Is there a combined ticket?
      responses:
        - target: Sì, per tre musei.
          meaning: Yes, for three museums.
        - target: No, sono separati.
          meaning: No, they’re separate.
    accept-tourist-card:
      target: Accettate questa carta turistica?
      english: Do you accept this tourist card?
      responses:
        - target: Sì, ma deve ritirare il biglietto.
          meaning: Yes, but you must collect a ticket.
        - target: Qui non vale.
          meaning: It isn’t valid here.
  Going in:
    rucksack-must-go-cloakroom:
      speakerRole: staff
      target: Lo zaino va lasciato al guardaroba.
      english: Your rucksack must go in the cloakroom.
      responses:
        - target: Dove si trova?
          meaning: Where is it?
        - target: Posso tenere la borsetta?
          meaning: Can I keep my handbag?
    need-coin-locker:
      target: Serve una moneta per l’armadietto?
      english: Do I need a coin for the locker?
      responses:
        - target: Sì, poi la riprende.
          meaning: Yes, and you get it back.
        - target: No, scelga un codice.
          meaning: No, choose a code.
    english-audio-guide:
      intent: ask_audio_guide
      target: Avete l’audioguida in inglese?
      english: Do you have an English audio guide?
      responses:
        - target: Sì, mi lasci un documento.
          meaning: Yes, leave me some ID.
        - target: Si scarica sul telefono.
          meaning: You download it to your phone.
    when-guided-tour-start:
      answerInput: time
      target: Quando parte la visita guidata?
      english: When does the guided tour start?
      responses:
        - target: A mezzogiorno, da qui.
          meaning: At noon, from here.
        - target: Oggi è solo in italiano.
          meaning: It’s only in Italian today.
    may-floor-plan:
      target: Posso avere una piantina?
      english: May I have a floor plan?
      responses:
        - target: Prenda pure.
          meaning: Help yourself.
        - target: Fotografi quella all’ingresso.
          meaning: Photograph the one at the entrance.
    how-long-visit-take:
      answerInput: number
      target: Quanto tempo serve per la visita?
      english: How long does a visit take?
      responses:
        - target: Almeno due ore.
          meaning: At least two hours.
        - target: Basta un’oretta.
          meaning: An hour or so is enough.
    step-free-route:
      intent: ask_step_free_route
      target: C’è un percorso senza scale?
      english: Is there a step-free route?
      responses:
        - target: Sì, la accompagno.
          meaning: Yes, I’ll take you.
        - target: Solo al piano terra.
          meaning: Only on the ground floor.
    must-cover-shoulders:
      speakerRole: staff
      target: Deve coprire le spalle.
      english: You must cover your shoulders.
      responses:
        - target: Ho una sciarpa.
          meaning: I have a scarf.
        - target: Avete qualcosa per coprirmi?
          meaning: Do you have something I can cover up with?
    take-water:
      target: Posso portare dentro l’acqua?
      english: Can I take water in?
      responses:
        - target: Sì, chiusa in borsa.
          meaning: Yes, closed in your bag.
        - target: No, la lasci qui.
          meaning: No, leave it here.
    ask-cloakroom:
      intent: ask_cloakroom
      target: Dov’è il guardaroba?
      english: Where’s the cloakroom?
      responses:
        - target: Dopo la biglietteria, a destra.
          meaning: After the ticket desk, on the right.
        - target: Ci sono solo gli armadietti.
          meaning: There are only lockers.
    ask-borrow-wheelchair:
      intent: ask_borrow_wheelchair
      target: Posso avere in prestito una sedia a rotelle?
      english: Can I borrow a wheelchair?
      responses:
        - target: Sì, mi lasci un documento.
          meaning: Yes, leave me some ID.
        - target: Sono tutte in uso.
          meaning: They’re all in use.
    ask-guided-tour-time:
      intent: ask_guided_tour_time
      target: A che ora è la prossima visita in inglese?
      english: When’s the next tour in English?
      responses:
        - target: Alle tre.
          meaning: At three.
        - target: Domani mattina alle dieci.
          meaning: Tomorrow morning at ten.
  Inside:
    where-route-begin:
      target: Da dove comincia il percorso?
      english: Where does the route begin?
      responses:
        - target: Dal primo piano.
          meaning: On the first floor.
        - target: Segua le frecce.
          meaning: Follow the arrows.
    photos-allowed:
      intent: ask_photos_allowed
      target: Si possono fare foto?
      english: Are photos allowed?
      responses:
        - target: Sì, senza flash.
          meaning: Yes, without flash.
        - target: No, è vietato.
          meaning: No, it’s forbidden.
    only-hour-what-shouldnt:
      intent: ask_museum_highlights
      target: Ho solo un’ora, cosa non devo perdere?
      english: I only have an hour. What shouldn’t I miss?
      responses:
        - target: Le ultime tre sale.
          meaning: The last three rooms.
        - target: Vada subito di sopra.
          meaning: Go straight upstairs.
    why-room-closed:
      target: Perché questa sala è chiusa?
      english: Why is this room closed?
      responses:
        - target: Manca il personale.
          meaning: We’re short of staff.
        - target: Stanno allestendo una mostra.
          meaning: They’re installing an exhibition.
    dont-get-too-close:
      speakerRole: staff
      target: Non si avvicini troppo, per favore.
      english: Please don’t get too close.
      responses:
        - target: Mi scusi.
          meaning: I’m sorry.
        - target: Da qui va bene?
          meaning: Is it all right from here?
    somewhere-sit:
      target: C’è un posto per sedersi?
      english: Is there somewhere to sit?
      responses:
        - target: Nella prossima sala.
          meaning: In the next room.
        - target: Le porto uno sgabello.
          meaning: I’ll bring you a stool.
    childrens-activities:
      target: Avete attività per bambini?
      english: Do you have children’s activities?
      responses:
        - target: C’è una caccia al tesoro.
          meaning: There’s a treasure hunt.
        - target: Solo nel fine settimana.
          meaning: Only at weekends.
    visit-during-mass:
      target: Si può visitare durante la messa?
      english: Can we visit during Mass?
      responses:
        - target: No, torni tra un’ora.
          meaning: No, come back in an hour.
        - target: Restate in fondo, in silenzio.
          meaning: Stay at the back, in silence.
    audio-guide-frozen:
      target: L’audioguida si è bloccata.
      english: The audio guide has frozen.
      responses:
        - target: Gliene do un’altra.
          meaning: I’ll give you another.
        - target: Prema il tasto verde.
          meaning: Press the green button.
    lost-group:
      target: Non trovo più il mio gruppo.
      english: I’ve lost my group.
      responses:
        - target: Sono appena passati.
          meaning: They’ve just gone by.
        - target: Li aspetti all’uscita.
          meaning: Wait for them at the exit.
  The works:
    which-room-work:
      answerInput: number
      target: In che sala si trova quest’opera?
      english: Which room is this work in?
      responses:
        - target: Nella sala dieci.
          meaning: In room ten.
        - target: È in prestito.
          meaning: It’s on loan.
        - target: È in restauro.
          meaning: It’s being restored.
    who-painted:
      target: Chi l’ha dipinto?
      english: Who painted it?
      responses:
        - target: Un allievo di Raffaello.
          meaning: A pupil of Raphael.
        - target: L’autore è ignoto.
          meaning: The artist is unknown.
    original-copy:
      target: È l’originale o una copia?
      english: Is it the original or a copy?
      responses:
        - target: È l’originale.
          meaning: It’s the original.
        - target: È una copia antica.
          meaning: It’s an ancient copy.
    which-century:
      target: Di che secolo è?
      english: Which century is it from?
      responses:
        - target: Del Quattrocento.
          meaning: The fifteenth.
        - target: Del Cinquecento.
          meaning: The sixteenth.
  Leaving:
    leave-come-back:
      target: Posso uscire e rientrare?
      english: Can I leave and come back in?
      responses:
        - target: Sì, conservi il biglietto.
          meaning: Yes, keep your ticket.
        - target: No, l’uscita è definitiva.
          meaning: No, there’s no re-entry.
    cafe-inside:
      target: C’è una caffetteria all’interno?
      english: Is there a café inside?
      responses:
        - target: Sì, nel cortile.
          meaning: Yes, in the courtyard.
        - target: No, solo fuori.
          meaning: No, only outside.
    postcard-painting:
      target: Avete una cartolina di questo quadro?
      english: Do you have a postcard of this painting?
      responses:
        - target: Guardi su quell’espositore.
          meaning: Look on that rack.
        - target: C’è solo nel catalogo.
          meaning: It’s only in the catalogue.
    museum-closing:
      speakerRole: staff
      target: Il museo sta chiudendo.
      english: The museum is closing.
      responses:
        - target: Da dove si esce?
          meaning: Which way is out?
        - target: Devo ritirare lo zaino.
          meaning: I need to collect my rucksack.
    which-day-closed:
      target: Qual è il giorno di chiusura?
      english: Which day are you closed?
      responses:
        - target: Il lunedì.
          meaning: Monday.
        - target: Siamo sempre aperti.
          meaning: We’re open every day.
