note: >-
  Popular attractions sell timed tickets online, often for less than at the gate. Carry proof of age for child and senior prices, and expect
  a bag check. In a theatre, the “patio de butacas” is the stalls, and odd and even seats are often on opposite sides of the aisle.
sections:
  Tickets:
    buy-family-tickets:
      intent: buy_family_tickets
      target: '{adults} y {children}, por favor.'
      english: '{adults} and {children}, please.'
      slots: {adults: adult_count, children: child_count}
      responses:
        - target: Son sesenta euros en total.
          meaning: That’s sixty euros in all.
        - target: ¿Hay algún menor de tres años?
          meaning: Is anyone under three?
          answers:
            - target: Sí, uno.
              english: Yes, one.
            - target: No, ninguno.
              english: No, nobody.
    ask-tickets-available:
      intent: ask_tickets_available
      target: ¿Quedan entradas?
      english: Are there any tickets left?
      responses:
        - target: ¿Para cuándo?
          meaning: For when?
          answers:
            - target: '{date}.'
              english: '{date}.'
              slots: {date: for_day}
            - target: Para ahora mismo.
              english: For right now.
        - target: No, está todo vendido.
          meaning: No, it’s sold out.
    which-session:
      speakerRole: staff
      target: ¿Para qué sesión?
      english: For which session?
      responses:
        - target: Para la próxima.
          meaning: For the next one.
        - target: Para la que empieza {time}.
          meaning: For the one that starts {time}.
          slots: {time: at_time=18:00}
    ask-family-ticket:
      intent: ask_family_ticket
      target: ¿Hay entrada familiar?
      english: Is there a family ticket?
      responses:
        - target: Sí, cincuenta euros para cuatro.
          meaning: Yes, fifty euros for four.
        - target: No, pero los niños pagan menos.
          meaning: No, but children pay less.
    collect-booked-tickets:
      intent: collect_booked_tickets
      target: Vengo a recoger mis entradas.
      english: I’m here to collect my tickets.
      responses:
        - target: ¿A qué nombre están?
          meaning: What name are they in?
          answers:
            - target: A nombre de {surname}.
              english: In the name of {surname}.
              slots: {surname: surname}
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
        - target: No hace falta; vale con el móvil.
          meaning: There’s no need; your phone will do.
    ask-fast-track:
      intent: ask_fast_track
      target: ¿Hay un pase para no hacer cola?
      english: Is there a fast-track ticket?
      responses:
        - target: Sí, por veinte euros más.
          meaning: Yes, for twenty euros more.
        - target: No, la cola es la misma para todos.
          meaning: No, it’s the same queue for everyone.
  Going in:
    ask-right-queue:
      intent: ask_right_queue
      target: ¿Es esta la cola para entrar?
      english: Is this the queue to get in?
      responses:
        - target: Sí, el final está allí.
          meaning: Yes, the end is over there.
        - target: No, esta es la de la taquilla.
          meaning: No, this one is for the ticket office.
    open-your-bag:
      speakerRole: staff
      target: Abra el bolso, por favor.
      english: Open your bag, please.
      responses:
        - target: Sí, claro.
          meaning: Yes, of course.
        - target: Son medicamentos; los necesito.
          meaning: They’re medicines; I need them.
    ask-bring-food:
      intent: ask_bring_food
      target: ¿Podemos entrar con nuestra comida?
      english: Can we bring our own food?
      responses:
        - target: Sí, pero nada de vidrio.
          meaning: Yes, but no glass.
        - target: No, solo agua.
          meaning: No, only water.
    ask-height-limit:
      intent: ask_height_limit
      target: ¿Hay límite de altura o de edad?
      english: Is there a height or age limit?
      responses:
        - target: Hay que medir al menos un metro veinte.
          meaning: You must be at least one metre twenty tall.
        - target: No, si van con un adulto.
          meaning: No, if they’re with an adult.
    ask-lift-to-top:
      intent: ask_lift_to_top
      target: ¿Hay ascensor hasta arriba?
      english: Is there a lift to the top?
      responses:
        - target: Sí, menos el último tramo.
          meaning: Yes, except for the last flight.
        - target: No, solo escaleras.
          meaning: No, only stairs.
  Shows:
    ask-show-start:
      intent: ask_show_start
      target: ¿A qué hora empieza?
      english: What time does it start?
      responses:
        - target: A las ocho; abrimos media hora antes.
          meaning: At eight; we open half an hour before.
        - target: Acaba de empezar.
          meaning: It has just started.
    ask-show-end:
      intent: ask_show_end
      target: ¿A qué hora termina?
      english: What time does it finish?
      responses:
        - target: Sobre las diez y media.
          meaning: Around half past ten.
        - target: A las once, contando el descanso.
          meaning: At eleven, including the interval.
    ask-find-seat:
      intent: ask_find_seat
      target: ¿Dónde están estos asientos?
      english: Where are these seats?
      responses:
        - target: Por este pasillo, a la derecha.
          meaning: Down this aisle, on the right.
        - target: En el piso de arriba.
          meaning: On the floor above.
    wait-for-interval:
      speakerRole: staff
      target: Ya ha empezado; tiene que esperar a una pausa.
      english: It has started; you must wait for a break.
      responses:
        - target: ¿Cuánto falta?
          meaning: How long will that be?
        - target: De acuerdo, espero aquí.
          meaning: All right, I’ll wait here.
    ask-english-surtitles:
      target: ¿Hay subtítulos en inglés?
      english: Are there English subtitles?
      responses:
        - target: Sí, en una pantalla.
          meaning: Yes, on a screen.
        - target: No, pero se sigue bien.
          meaning: No, but it’s easy to follow.
    ask-feeding-time:
      intent: ask_feeding_time
      target: ¿A qué hora dan de comer a los animales?
      english: When are the animals fed?
      responses:
        - target: A las doce y a las cinco.
          meaning: At twelve and at five.
        - target: Hoy no se hace con público.
          meaning: It isn’t done in public today.
  Access and services:
    ask-wheelchair-spaces:
      intent: ask_wheelchair_spaces
      target: ¿Tienen plazas para sillas de ruedas?
      english: Do you have wheelchair spaces?
      responses:
        - target: Sí, con asiento para el acompañante.
          meaning: Yes, with a seat for a companion.
        - target: Para hoy ya están reservadas.
          meaning: They’re already booked for today.
    ask-hearing-loop:
      intent: ask_hearing_loop
      target: ¿Hay bucle magnético para audífonos?
      english: Is there a hearing loop?
      responses:
        - target: Sí, en las primeras filas.
          meaning: Yes, in the front rows.
        - target: No, no tenemos.
          meaning: No, we don’t have one.
    ask-quiet-space:
      intent: ask_quiet_space
      target: ¿Hay algún sitio tranquilo para descansar?
      english: Is there somewhere quiet to take a break?
      responses:
        - target: Sí, le acompaño.
          meaning: Yes, I’ll take you there.
        - target: Lo más tranquilo es la zona de fuera.
          meaning: The quietest place is the outside area.
    ask-first-aid:
      intent: ask_first_aid
      target: ¿Dónde está el puesto de primeros auxilios?
      english: Where’s the first aid point?
      responses:
        - target: Junto a la entrada principal.
          meaning: By the main entrance.
        - target: Quédese aquí, yo les aviso.
          meaning: Stay here, I’ll call them.
    ask-gift-shop:
      intent: ask_gift_shop
      target: ¿Dónde está la tienda de recuerdos?
      english: Where’s the gift shop?
      responses:
        - target: Justo antes de la salida.
          meaning: Just before the exit.
        - target: Ya ha cerrado.
          meaning: It has already closed.
  Pools and spas:
    ask-changing-rooms:
      intent: ask_changing_rooms
      target: ¿Dónde están los vestuarios?
      english: Where are the changing rooms?
      responses:
        - target: Al fondo a la derecha.
          meaning: At the far end, on the right.
        - target: En la planta de abajo.
          meaning: Downstairs.
    ask-bath-rules:
      intent: ask_bath_rules
      target: ¿Aquí hay que llevar bañador?
      english: Do I have to wear a swimsuit in here?
      responses:
        - target: Sí, el bañador es obligatorio.
          meaning: Yes, a swimsuit is compulsory.
        - target: No, solo la toalla.
          meaning: No, just a towel.
