note: >-
  Popular towers, theatres and aquariums sell timed tickets, so book ahead and arrive early. “Intero” is full price and “ridotto” reduced;
  children’s prices may go by height. Bring ID, as tickets can carry your name, and expect a bag check.
sections:
  Tickets:
    buy-family-tickets:
      intent: buy_family_tickets
      target: '{adults} e {children}, per favore.'
      english: '{adults} and {children}, please.'
      slots: {adults: adult_count, children: child_count}
      responses:
        - target: C’è qualcuno sotto i sei anni?
          meaning: Is anyone under six?
          answers:
            - target: Sì.
              english: Yes.
            - target: No, nessuno.
              english: No, nobody.
        - target: Ecco a lei, si entra da quella parte.
          meaning: Here you are. The entrance is that way.
    adult-tickets:
      answerInput: price
      target: '{tickets} {day}, per favore.'
      english: '{tickets} {day}, please.'
      slots: {tickets: ticket_count, day: for_day}
      responses:
        - target: Ha diritto a una riduzione?
          meaning: Are you entitled to a reduction?
          answers:
            - target: Sì, ecco la tessera.
              english: Yes, here’s my card.
            - target: No, prezzo intero.
              english: No, full price.
        - target: È tutto esaurito.
          meaning: It’s sold out.
    which-time-slot:
      speakerRole: staff
      target: A che ora vuole entrare?
      english: What time would you like to go in?
      responses:
        - target: '{time}.'
          meaning: '{time}.'
          slots: {time: at_time}
        - target: Il prima possibile.
          meaning: As soon as possible.
    ask-tickets-available:
      intent: ask_tickets_available
      target: Ci sono ancora biglietti?
      english: Are there any tickets left?
      responses:
        - target: Sì, gli ultimi.
          meaning: Yes, the last few.
        - target: Per oggi no.
          meaning: Not for today.
    ask-family-ticket:
      intent: ask_family_ticket
      target: C’è un biglietto per famiglie?
      english: Is there a family ticket?
      responses:
        - target: Sì, per due adulti e due bambini.
          meaning: Yes, for two adults and two children.
        - target: No, ma i bambini pagano il ridotto.
          meaning: No, but children pay the reduced rate.
    collect-booked-tickets:
      intent: collect_booked_tickets
      target: Devo ritirare i biglietti.
      english: I’m here to collect my tickets.
      responses:
        - target: A che nome?
          meaning: In what name?
          answers:
            - target: A nome {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Ecco la conferma.
              english: Here’s the confirmation.
        - target: Basta il codice sul telefono.
          meaning: The code on your phone is enough.
    ask-fast-track:
      intent: ask_fast_track
      target: C’è un biglietto salta fila?
      english: Is there a fast-track ticket?
      responses:
        - target: Sì, con un supplemento.
          meaning: Yes, for an extra charge.
        - target: No, la fila è unica.
          meaning: No, there’s just one queue.
  Going in:
    ask-right-queue:
      intent: ask_right_queue
      target: È questa la fila per entrare?
      english: Is this the queue to get in?
      responses:
        - target: Sì, comincia qui.
          meaning: Yes, it starts here.
        - target: No, questa è per i biglietti.
          meaning: No, this one is for tickets.
    open-your-bag:
      speakerRole: staff
      target: Apra la borsa, per favore.
      english: Open your bag, please.
      responses:
        - target: Prego.
          meaning: Go ahead.
        - target: Queste sono medicine.
          meaning: These are medicines.
    ask-height-limit:
      intent: ask_height_limit
      answerInput: number
      target: C’è un limite di altezza o di età?
      english: Is there a height or age limit?
      responses:
        - target: Almeno un metro e venti.
          meaning: At least one metre twenty.
        - target: No, ma i bambini vanno accompagnati.
          meaning: No, but children must be accompanied.
    ask-bring-food:
      intent: ask_bring_food
      target: Possiamo portare da mangiare?
      english: Can we bring our own food?
      responses:
        - target: Sì, c’è un’area picnic.
          meaning: Yes, there’s a picnic area.
        - target: No, solo acqua.
          meaning: No, only water.
    ask-lift-to-top:
      intent: ask_lift_to_top
      target: C’è un ascensore fino in cima?
      english: Is there a lift to the top?
      responses:
        - target: Sì, tranne l’ultimo tratto.
          meaning: Yes, except for the last part.
        - target: No, si sale solo a piedi.
          meaning: No, it’s stairs only.
  Shows:
    ask-show-start:
      intent: ask_show_start
      target: A che ora inizia?
      english: What time does it start?
      responses:
        - target: Alle nove in punto.
          meaning: At nine sharp.
        - target: È appena iniziato.
          meaning: It’s just started.
    ask-show-end:
      intent: ask_show_end
      target: A che ora finisce?
      english: What time does it finish?
      responses:
        - target: Verso le undici.
          meaning: At about eleven.
        - target: A mezzanotte, con l’intervallo.
          meaning: At midnight, with the interval.
    stalls-or-gallery:
      speakerRole: staff
      target: Platea o galleria?
      english: Stalls or gallery?
      responses:
        - target: Platea, grazie.
          meaning: Stalls, please.
        - target: I posti meno cari.
          meaning: The cheapest seats.
    ask-find-seat:
      intent: ask_find_seat
      target: Dove sono questi posti?
      english: Where are these seats?
      responses:
        - target: Terza fila, sulla sinistra.
          meaning: Third row, on the left.
        - target: Al piano di sopra, la accompagno.
          meaning: Upstairs. I’ll take you.
    ask-feeding-time:
      intent: ask_feeding_time
      target: A che ora danno da mangiare agli animali?
      english: When are the animals fed?
      responses:
        - target: Alle undici e alle tre.
          meaning: At eleven and at three.
        - target: Per oggi hanno già mangiato.
          meaning: They’ve already been fed today.
  Help and access:
    ask-wheelchair-spaces:
      intent: ask_wheelchair_spaces
      target: Avete posti per le sedie a rotelle?
      english: Do you have wheelchair spaces?
      responses:
        - target: Sì, con un posto per l’accompagnatore.
          meaning: Yes, with a seat for a companion.
        - target: Vanno prenotati prima.
          meaning: They have to be booked ahead.
    ask-hearing-loop:
      intent: ask_hearing_loop
      target: C’è un impianto a induzione per apparecchi acustici?
      english: Is there a hearing loop?
      responses:
        - target: Sì, nelle prime file.
          meaning: Yes, in the front rows.
        - target: No, ma ci sono i sottotitoli.
          meaning: No, but there are subtitles.
    ask-quiet-space:
      intent: ask_quiet_space
      target: C’è un posto tranquillo per fare una pausa?
      english: Is there somewhere quiet to take a break?
      responses:
        - target: Sì, la accompagno in una saletta.
          meaning: Yes, I’ll take you to a side room.
        - target: Può uscire un momento e rientrare.
          meaning: You can step out and come back in.
    ask-first-aid:
      intent: ask_first_aid
      target: Dov’è il punto di primo soccorso?
      english: Where’s the first aid point?
      responses:
        - target: Accanto all’ingresso.
          meaning: Next to the entrance.
        - target: Resti qui, chiamo io qualcuno.
          meaning: Stay here. I’ll call someone.
    ask-gift-shop:
      intent: ask_gift_shop
      target: Dov’è il negozio di souvenir?
      english: Where’s the gift shop?
      responses:
        - target: Prima dell’uscita.
          meaning: Just before the exit.
        - target: A quest’ora è chiuso.
          meaning: It’s closed at this hour.
  Pools and spas:
    ask-changing-rooms:
      intent: ask_changing_rooms
      target: Dove sono gli spogliatoi?
      english: Where are the changing rooms?
      responses:
        - target: In fondo a destra.
          meaning: At the far end, on the right.
        - target: Al piano di sotto.
          meaning: Downstairs.
    ask-bath-rules:
      intent: ask_bath_rules
      target: Qui si entra con il costume?
      english: Do I wear a swimsuit in here?
      responses:
        - target: Sì, il costume è obbligatorio.
          meaning: Yes, a swimsuit is compulsory.
        - target: No, solo con l’asciugamano.
          meaning: No, just a towel.
