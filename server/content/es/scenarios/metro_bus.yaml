note: >-
  Hold out your hand to stop a bus, board at the front and say “Hola” to the driver. Every city has its own travel card, and drivers will
  not change large notes. Keep your ticket until you leave, and your bag in front of you in a crowd.
sections:
  Tickets:
    single-ticket:
      answerInput: price
      target: Un billete sencillo, por favor.
      english: A single ticket, please.
      responses:
        - target: Uno con cincuenta.
          meaning: One euro fifty.
        - target: Se saca en la máquina.
          meaning: You get it from the machine.
    pay-bank-card:
      intent: ask_contactless_fare
      target: ¿Se puede pagar con la tarjeta del banco?
      english: Can I pay with my bank card?
      responses:
        - target: Sí, en este lector.
          meaning: Yes, on this reader.
        - target: No, solo en efectivo.
          meaning: No, cash only.
    changing-free:
      target: ¿El transbordo es gratis?
      english: Is changing free?
      responses:
        - target: Durante una hora, sí.
          meaning: For an hour, yes.
        - target: No, se paga otra vez.
          meaning: No, you pay again.
    don-change-twenty:
      speakerRole: staff
      target: No tengo cambio de veinte.
      english: I don’t have change for a twenty.
      responses:
        - target: Espere, tengo monedas.
          meaning: Wait, I have coins.
        - target: ¿Y con tarjeta?
          meaning: What about a card?
    how-many-tickets-want:
      speakerRole: staff
      target: ¿Cuántos billetes le doy?
      english: How many tickets do you want?
      responses:
        - target: '{adults} y {children}.'
          meaning: '{adults} and {children}.'
          slots: {adults: adult_count, children: child_count=1}
        - target: Solo uno.
          meaning: Just one.
    ask-where-buy-ticket:
      intent: ask_where_buy_ticket
      target: ¿Dónde se compra el billete?
      english: Where can I buy a ticket?
      responses:
        - target: En la máquina de la entrada.
          meaning: At the machine by the entrance.
        - target: Se paga al conductor.
          meaning: You pay the driver.
    buy-transit-tickets:
      intent: buy_transit_tickets
      target: '{tickets}, por favor.'
      english: '{tickets}, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Es uno con cincuenta por persona.
          meaning: It’s one euro fifty per person.
        - target: ¿Hasta dónde va?
          meaning: How far are you going?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_destination=town_centre}
            - target: Hasta el final de la línea.
              english: To the end of the line.
    buy-day-pass:
      intent: buy_day_pass
      target: Un abono de un día, por favor.
      english: A day pass, please.
      responses:
        - target: Son ocho euros.
          meaning: That’s eight euros.
        - target: De un día no hay; hay bono de diez viajes.
          meaning: There’s no day pass; there’s a ten-journey ticket.
  Travel cards:
    where-buy-travel-card:
      target: ¿Dónde se compra la tarjeta de transporte?
      english: Where do I buy a travel card?
      responses:
        - target: En cualquier estanco.
          meaning: At any tobacconist’s.
        - target: En esas máquinas de ahí.
          meaning: From those machines there.
    ten-journey-ticket:
      target: Quería un bono de diez viajes.
      english: I’d like a ten-journey ticket.
      responses:
        - target: ¿Tiene ya la tarjeta?
          meaning: Do you already have the card?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, no la tengo.
              english: No, I don’t have one.
        - target: ¿Para qué zonas?
          meaning: For which zones?
          answers:
            - target: Solo el centro.
              english: Just the centre.
            - target: Para ir {place}.
              english: To go {place}.
              slots: {place: to_destination=airport}
    tourist-pass:
      target: ¿Hay un abono para turistas?
      english: Is there a tourist pass?
      responses:
        - target: Sí, de uno a cinco días.
          meaning: Yes, for one to five days.
        - target: Le sale mejor el de diez viajes.
          meaning: The ten-journey one is better value.
    both-use-same-card:
      target: ¿Podemos usar la misma tarjeta los dos?
      english: Can we both use the same card?
      responses:
        - target: Sí, pásela dos veces.
          meaning: Yes, tap it twice.
        - target: No, es personal.
          meaning: No, it’s for one person only.
    help-top-up:
      intent: top_up_travel_card
      target: ¿Me ayuda a recargarla?
      english: Could you help me top it up?
      responses:
        - target: Póngala aquí y elija el importe.
          meaning: Put it here and choose the amount.
        - target: ¿Cuánto quiere poner?
          meaning: How much do you want to add?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: euro_amount=10}
            - target: Diez viajes.
              english: Ten journeys.
    how-many-journeys-left:
      answerInput: number
      target: ¿Cuántos viajes me quedan?
      english: How many journeys do I have left?
      responses:
        - target: Le quedan tres.
          meaning: You have three left.
        - target: Ninguno, está vacía.
          meaning: None, it’s empty.
  Finding your way:
    where-nearest-metro-entrance:
      intent: ask_nearest_metro
      target: ¿Dónde está la boca de metro más cercana?
      english: Where’s the nearest metro entrance?
      responses:
        - target: A dos calles de aquí.
          meaning: Two streets from here.
        - target: Queda lejos, mejor coja el autobús.
          meaning: It’s a long way, better take the bus.
    which-line-goes-centre:
      answerInput: number
      target: ¿Qué línea va {place}?
      english: Which line goes {place}?
      slots: {place: to_destination=town_centre}
      responses:
        - target: La uno, la azul.
          meaning: Line one, the blue one.
        - target: Cualquiera de las que paran aquí.
          meaning: Any that stop here.
    am-going-right-direction:
      target: ¿Voy bien en este sentido?
      english: Am I going in the right direction?
      responses:
        - target: Sí, son cuatro paradas.
          meaning: Yes, it’s four stops.
        - target: No, es el andén de enfrente.
          meaning: No, it’s the opposite platform.
    where-need-change-lines:
      intent: ask_where_change
      target: ¿Dónde tengo que cambiar de línea?
      english: Where do I need to change lines?
      responses:
        - target: En la siguiente.
          meaning: At the next stop.
        - target: No hace falta, va directo.
          meaning: No need, it goes straight there.
    metro-map:
      target: ¿Tiene un plano del metro?
      english: Do you have a metro map?
      responses:
        - target: Tome uno.
          meaning: Have one.
        - target: Haga una foto al de la pared.
          meaning: Take a photo of the one on the wall.
    where-bus-back-stop:
      target: ¿Dónde para el autobús de vuelta?
      english: Where does the bus back stop?
      responses:
        - target: Justo al otro lado de la calle.
          meaning: Right across the street.
        - target: Aquí mismo, es circular.
          meaning: Right here, it’s a circular route.
    which-bay-coach-leave:
      answerInput: number
      target: ¿De qué dársena sale el autocar?
      english: Which bay does the coach leave from?
      responses:
        - target: De la doce.
          meaning: From bay twelve.
        - target: Sale en pantalla diez minutos antes.
          meaning: It comes up on screen ten minutes before.
    ask-which-bus:
      intent: ask_which_bus
      target: ¿Qué autobús va {place}?
      english: Which bus goes {place}?
      slots: {place: to_destination=town_centre}
      responses:
        - target: El catorce, desde esta parada.
          meaning: The fourteen, from this stop.
        - target: Directo no hay ninguno.
          meaning: There’s no direct one.
  Times:
    ask-next-bus:
      intent: ask_next_bus
      target: ¿Cuándo pasa el próximo autobús?
      english: When’s the next bus?
      responses:
        - target: A las diez y cinco.
          meaning: At five past ten.
        - target: Tiene que estar al caer.
          meaning: It should be here any moment.
    ask-last-service:
      intent: ask_last_service
      target: ¿A qué hora sale el último?
      english: When does the last one leave?
      responses:
        - target: A las once y media.
          meaning: At half past eleven.
        - target: Ya ha salido.
          meaning: It has already left.
    how-often-come:
      answerInput: number
      target: ¿Cada cuánto pasa?
      english: How often does it come?
      responses:
        - target: Cada diez minutos.
          meaning: Every ten minutes.
        - target: Hoy es festivo, cada media hora.
          meaning: It’s a holiday today, so every half hour.
    twenty-seven-gone-yet:
      target: ¿Ha pasado ya el {number}?
      english: Has the number {number} gone yet?
      slots: {number: number=27}
      responses:
        - target: Acaba de pasar.
          meaning: It’s just gone.
        - target: No, está al llegar.
          meaning: No, it’s due any moment.
    what-time-metro-close:
      answerInput: time
      target: ¿A qué hora cierra el metro?
      english: What time does the metro close?
      responses:
        - target: A medianoche.
          meaning: At midnight.
        - target: Hoy cierra más tarde.
          meaning: It closes later today.
    night-buses:
      target: ¿Hay autobuses nocturnos?
      english: Are there night buses?
      responses:
        - target: Sí, salen de la plaza.
          meaning: Yes, they leave from the square.
        - target: Solo viernes y sábados.
          meaning: Only on Fridays and Saturdays.
  Getting on:
    confirm-bus:
      intent: confirm_bus
      target: ¿Este autobús va {place}?
      english: Does this bus go {place}?
      slots: {place: to_destination}
      responses:
        - target: Sí, le deja cerca.
          meaning: Yes, it drops you nearby.
        - target: No, es el de la acera de enfrente.
          meaning: No, it’s the one across the road.
    go-past-railway-station:
      target: ¿Pasa por la estación de tren?
      english: Do you go past the railway station?
      responses:
        - target: Sí, suba.
          meaning: Yes, hop on.
        - target: No, coja el que viene detrás.
          meaning: No, take the one behind.
    suitcase-go-hold:
      speakerRole: staff
      target: La maleta tiene que ir abajo.
      english: Your suitcase has to go in the hold.
      responses:
        - target: ¿Me abre el maletero?
          meaning: Could you open the hold?
        - target: ¿Puedo subir la mochila?
          meaning: Can I bring my rucksack on?
    put-ramp-out:
      intent: ask_bus_ramp
      target: ¿Puede sacar la rampa?
      english: Could you put the ramp out?
      responses:
        - target: Sí, vaya a la puerta del medio.
          meaning: Yes, go to the middle door.
        - target: No funciona; aviso al siguiente.
          meaning: It’s broken; I’ll alert the next bus.
    get-without-folding-pushchair:
      intent: ask_pushchair_on_bus
      target: ¿Puedo subir con el carrito abierto?
      english: Can I get on without folding the pushchair?
      responses:
        - target: Sí, póngale el freno.
          meaning: Yes, put the brake on.
        - target: Ya van dos, tiene que plegarlo.
          meaning: There are two on already, you’ll have to fold it.
  On board:
    tell-when-get:
      intent: ask_tell_stop
      target: ¿Me avisa cuando lleguemos?
      english: Could you tell me when we get there?
      responses:
        - target: Sí, quédese cerca.
          meaning: Yes, stay close by.
        - target: Es el final de la línea.
          meaning: It’s the end of the line.
    move-down-inside:
      speakerRole: staff
      target: Pasen al fondo, por favor.
      english: Move down inside, please.
      responses:
        - target: Me bajo en la próxima.
          meaning: I’m getting off at the next stop.
        - target: Ya vamos.
          meaning: We’re moving.
    getting-off:
      speakerRole: staff
      target: ¿Va a salir?
      english: Are you getting off?
      responses:
        - target: Sí, yo también me bajo.
          meaning: Yes, I’m getting off too.
        - target: No, pase.
          meaning: No, go past.
    sit-down:
      target: ¿Quiere sentarse?
      english: Would you like to sit down?
      responses:
        - target: Muy amable, gracias.
          meaning: That’s very kind, thank you.
        - target: No, gracias, me bajo ya.
          meaning: No thanks, I’m just getting off.
    seat-stand-long:
      intent: ask_priority_seat
      target: ¿Me deja el asiento? No puedo ir de pie.
      english: Could I have your seat? I can’t stand for long.
      responses:
        - target: Por supuesto, siéntese.
          meaning: Of course, sit down.
        - target: Ahí tiene uno reservado.
          meaning: There’s a priority seat there.
    back-door:
      target: ¡La puerta de atrás, por favor!
      english: The back door, please!
      responses:
        - target: Ya le abro.
          meaning: I’m opening it.
        - target: Aquí no puedo, no es parada.
          meaning: I can’t here, it’s not a stop.
    ticket-inspection:
      speakerRole: staff
      target: Revisión de billetes.
      english: Ticket inspection.
      responses:
        - target: Aquí está mi tarjeta.
          meaning: Here’s my card.
        - target: He pagado con el móvil.
          meaning: I paid with my phone.
    announce-getting-off:
      intent: announce_getting_off
      target: Perdone, me bajo aquí.
      english: Excuse me, this is my stop.
      responses:
        - target: Pase, pase.
          meaning: Go ahead.
        - target: Yo también me bajo.
          meaning: I’m getting off too.
  Problems:
    barrier-won-let-through:
      intent: report_ticket_gate_fault
      target: El torno no me deja pasar.
      english: The barrier won’t let me through.
      responses:
        - target: Pase por aquí, yo le abro.
          meaning: Come this way, I’ll open it.
        - target: Su billete no vale para esta zona.
          meaning: Your ticket isn’t valid for this zone.
    machine-swallowed-money:
      intent: report_ticket_machine
      target: La máquina se ha tragado el dinero.
      english: The machine has swallowed my money.
      responses:
        - target: ¿Cuál ha sido?
          meaning: Which one was it?
          answers:
            - target: Esa de ahí.
              english: That one there.
            - target: Venga, se la enseño.
              english: Come, I’ll show you.
        - target: Rellene este impreso.
          meaning: Fill in this form.
    missed-stop:
      intent: report_missed_stop
      target: Me he pasado de parada.
      english: I’ve missed my stop.
      responses:
        - target: Baje aquí y vuelva andando.
          meaning: Get off here and walk back.
        - target: Coja el de sentido contrario.
          meaning: Take one going the other way.
    why-stopped:
      target: ¿Por qué estamos parados?
      english: Why have we stopped?
      responses:
        - target: Hay una avería.
          meaning: There’s a breakdown.
        - target: Han cortado la calle.
          meaning: They’ve closed the street.
    line-closed:
      target: ¿Está cortada la línea?
      english: Is the line closed?
      responses:
        - target: Sí, por obras; hay autobús gratis.
          meaning: Yes, for works; there’s a free bus.
        - target: No, ya funciona.
          meaning: No, it’s running again.
    which-exit-lift:
      target: ¿Qué salida tiene ascensor?
      english: Which exit has a lift?
      responses:
        - target: La de la plaza.
          meaning: The one on the square.
        - target: Aquí ninguna; en la siguiente estación, sí.
          meaning: None here, but the next station has one.
    where-lost-property:
      intent: ask_lost_property
      target: ¿Dónde está la oficina de objetos perdidos?
      english: Where is lost property?
      responses:
        - target: En la estación central.
          meaning: At the central station.
        - target: ¿Qué ha perdido?
          meaning: What have you lost?
          answers:
            - target: He perdido {belonging}.
              english: I’ve lost {belonging}.
              slots: {belonging: belonging=phone}
            - target: Le enseño una foto.
              english: I’ll show you a photo.
    bus-terminates-here:
      speakerRole: staff
      target: Este autobús termina aquí.
      english: This bus terminates here.
      responses:
        - target: ¿Cuál cojo para seguir?
          meaning: Which do I take to carry on?
        - target: ¿Me vale el mismo billete?
          meaning: Can I use the same ticket?
    ask-where-pay-fine:
      intent: ask_where_pay_fine
      target: ¿Dónde y cómo pago la multa?
      english: Where and how do I pay the fine?
      responses:
        - target: Puede pagármela ahora mismo.
          meaning: You can pay me right now.
        - target: Las instrucciones vienen en este papel.
          meaning: The instructions are on the notice.
