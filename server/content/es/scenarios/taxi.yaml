note: >-
  A green light means that the taxi is free; at a rank, take the first in line. Greet the driver and give the street before the number, or
  show it on your phone. Fares are metered, with supplements or fixed airport fares displayed inside, and rounding up is enough of a tip.
sections:
  Finding a taxi:
    where-taxi-rank:
      intent: ask_taxi_rank
      target: ¿Dónde hay una parada de taxis?
      english: Where is there a taxi rank?
      responses:
        - target: Delante del hotel.
          meaning: In front of the hotel.
        - target: Pare uno en la avenida.
          meaning: Flag one down on the avenue.
    free:
      target: ¿Está libre?
      english: Are you free?
      responses:
        - target: Sí, suba.
          meaning: Yes, get in.
        - target: Tiene que coger el primero.
          meaning: You need to take the first one.
    send-taxi-address:
      target: ¿Me manda un taxi a esta dirección?
      english: Could you send a taxi to this address?
      responses:
        - target: Llega en cinco minutos.
          meaning: It’ll be there in five minutes.
        - target: Ahora no hay ninguno libre.
          meaning: There are none free just now.
    order-taxi:
      speakerRole: staff
      target: ¿Ha pedido usted un taxi?
      english: Did you order a taxi?
      responses:
        - target: Sí, soy yo.
          meaning: Yes, that’s me.
        - target: No, es para otra persona.
          meaning: No, it’s for someone else.
    five-fit:
      intent: ask_taxi_capacity
      target: Somos {group}, ¿cabemos?
      english: There are {group} of us. Will we fit?
      slots: {group: passenger_count}
      responses:
        - target: Sí, caben todos.
          meaning: Yes, you’ll all fit.
        - target: No, necesitan otro taxi más.
          meaning: No, you’ll need another taxi as well.
    child-seat:
      intent: ask_taxi_child_seat
      target: ¿Lleva silla para niños?
      english: Do you have a child seat?
      responses:
        - target: Llevo un elevador.
          meaning: I have a booster.
        - target: No, hay que pedirla antes.
          meaning: No, you have to request one ahead.
    need-wheelchair-accessible-taxi:
      intent: ask_wheelchair_taxi
      target: Necesito un taxi adaptado.
      english: I need a wheelchair-accessible taxi.
      responses:
        - target: Le pido uno por la emisora.
          meaning: I’ll radio for one.
        - target: Este tiene rampa.
          meaning: This one has a ramp.
    take-dogs:
      target: ¿Admite perros?
      english: Do you take dogs?
      responses:
        - target: Si va en el suelo, sí.
          meaning: Yes, if it stays on the floor.
        - target: Solo perros guía.
          meaning: Only guide dogs.
    open-boot:
      target: ¿Me abre el maletero?
      english: Could you open the boot?
      responses:
        - target: Deje, que las meto yo.
          meaning: Leave them, I’ll put them in.
        - target: Ya está abierto.
          meaning: It’s already open.
    ask-call-taxi:
      intent: ask_call_taxi
      target: ¿Me puede pedir un taxi?
      english: Could you call me a taxi?
      responses:
        - target: Sí, tarda unos diez minutos.
          meaning: Yes, it’ll be about ten minutes.
        - target: No hace falta, hay una parada enfrente.
          meaning: There’s no need, there’s a rank opposite.
    book-taxi:
      intent: book_taxi
      target: Quería un taxi {date} {time}.
      english: I’d like a taxi {date} {time}.
      slots: {date: for_day=tomorrow, time: at_time=06:00}
      responses:
        - target: ¿Dónde le recogemos?
          meaning: Where shall we pick you up?
          answers:
            - target: En {address}.
              english: At {address}.
              slots: {address: address}
            - target: En la puerta del hotel.
              english: At the hotel entrance.
        - target: No hacemos reservas; llame un rato antes.
          meaning: We don’t take bookings; call a little beforehand.
  Setting off:
    where-going:
      speakerRole: staff
      target: ¿Adónde vamos?
      english: Where are we going?
      responses:
        - target: A este hotel, por favor.
          meaning: To this hotel, please.
        - target: '{place}.'
          meaning: '{place}.'
          slots: {place: to_destination}
    take-address:
      intent: ride_to_address
      target: Por favor, lléveme a {address}.
      english: Please take me to {address}.
      slots: {address: address}
      responses:
        - target: Muy bien, sé dónde es.
          meaning: Fine, I know where it is.
        - target: Es peatonal, le dejo cerca.
          meaning: It’s pedestrianised, I’ll drop you nearby.
    airport:
      target: Al aeropuerto, por favor.
      english: To the airport, please.
      responses:
        - target: ¿A qué terminal?
          meaning: Which terminal?
          answers:
            - target: A la terminal {number}.
              english: Terminal {number}.
              slots: {number: terminal_number}
            - target: No lo sé.
              english: I don’t know.
        - target: ¿Con qué compañía vuela?
          meaning: Which airline are you flying with?
          answers:
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
            - target: Se lo escribo.
              english: I’ll write it down for you.
    roughly-how-much:
      intent: ask_taxi_fare
      target: ¿Cuánto costará, más o menos?
      english: Roughly how much will it be?
      responses:
        - target: Unos quince euros.
          meaning: About fifteen euros.
        - target: Lo que marque el taxímetro.
          meaning: Whatever the meter says.
    fixed-fare:
      answerInput: price
      target: ¿Hay tarifa fija?
      english: Is there a fixed fare?
      responses:
        - target: Sí, hasta el centro.
          meaning: Yes, to the centre.
        - target: No, va por taxímetro.
          meaning: No, it’s on the meter.
    take-cards:
      target: ¿Acepta tarjeta?
      english: Do you take cards?
      responses:
        - target: Sí, y también pago con el móvil.
          meaning: Yes, and payment by phone too.
        - target: Hoy no me va el datáfono.
          meaning: My card reader isn’t working today.
    put-meter:
      intent: ask_taxi_meter
      target: ¿Puede poner el taxímetro?
      english: Could you put the meter on?
      responses:
        - target: Ya está puesto, mire.
          meaning: It’s already on, look.
        - target: Este trayecto tiene precio fijo.
          meaning: This journey has a fixed price.
    how-long-take:
      answerInput: number
      target: ¿Cuánto tardaremos?
      english: How long will it take us?
      responses:
        - target: Veinte minutos sin tráfico.
          meaning: Twenty minutes without traffic.
        - target: A esta hora, bastante.
          meaning: At this time, quite a while.
    sit-front:
      target: ¿Puedo ir delante?
      english: May I sit in the front?
      responses:
        - target: Sí, espere, que quito esto.
          meaning: Yes, wait while I move this.
        - target: Mejor detrás.
          meaning: Better in the back.
    put-seat-belts:
      speakerRole: staff
      target: Pónganse el cinturón, por favor.
      english: Put your seat belts on, please.
      responses:
        - target: Ya está.
          meaning: Done.
        - target: Este no engancha.
          meaning: This one won’t fasten.
    ride-to-place:
      intent: ride_to_place
      target: Lléveme {place}, por favor.
      english: Take me {place}, please.
      slots: {place: to_destination=airport}
      responses:
        - target: Muy bien, vamos allá.
          meaning: All right, off we go.
        - target: ¿Tiene prisa?
          meaning: Are you in a hurry?
          answers:
            - target: Sí, un poco.
              english: Yes, a bit.
            - target: No, no hay prisa.
              english: No, there’s no hurry.
  On the way:
    shall-take-motorway-or:
      speakerRole: staff
      target: ¿Vamos por la autopista o por dentro?
      english: Shall we take the motorway or go through town?
      responses:
        - target: Por donde sea más rápido.
          meaning: Whichever is quicker.
        - target: Por donde salga más barato.
          meaning: Whichever is cheaper.
    train-leaves-half-hour:
      target: Mi tren sale en media hora.
      english: My train leaves in half an hour.
      responses:
        - target: Llegamos de sobra.
          meaning: We’ll make it easily.
        - target: Vamos muy justos.
          meaning: It’ll be very tight.
    put-air-conditioning:
      target: ¿Puede poner el aire?
      english: Could you put the air conditioning on?
      responses:
        - target: Sí, suba la ventanilla.
          meaning: Yes, close the window.
        - target: ¿Así o más fuerte?
          meaning: Like that, or stronger?
          answers:
            - target: Así está bien.
              english: That’s fine.
            - target: Más fuerte, por favor.
              english: Stronger, please.
    turn-radio-down:
      target: ¿Puede bajar la radio?
      english: Could you turn the radio down?
      responses:
        - target: Claro, perdone.
          meaning: Of course, sorry.
        - target: La apago, no se preocupe.
          meaning: I’ll turn it off, don’t worry.
    slow-down-feel-sick:
      target: ¿Puede ir más despacio? Me mareo.
      english: Could you slow down? I feel sick.
      responses:
        - target: Sí, abra un poco la ventanilla.
          meaning: Yes, open the window a little.
        - target: ¿Quiere que pare?
          meaning: Do you want me to stop?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, no hace falta.
              english: No, there’s no need.
    stop-cash-machine:
      target: ¿Podemos parar en un cajero?
      english: Can we stop at a cash machine?
      responses:
        - target: Hay uno de camino.
          meaning: There’s one on the way.
        - target: Si quiere, pague con tarjeta.
          meaning: You can pay by card if you like.
    need-pick-someone-else:
      target: Tenemos que recoger a otra persona.
      english: We need to pick someone else up.
      responses:
        - target: Dígame dónde.
          meaning: Tell me where.
        - target: ¿Está ya en la calle?
          meaning: Are they outside already?
          answers:
            - target: Sí, nos está esperando.
              english: Yes, they’re waiting for us.
            - target: No, ahora le aviso.
              english: No, I’ll let them know now.
    why-going-way:
      target: ¿Por qué vamos por aquí?
      english: Why are we going this way?
      responses:
        - target: El centro está cortado.
          meaning: The centre is closed off.
        - target: Para evitar el atasco.
          meaning: To avoid the jam.
    first-time-here:
      speakerRole: staff
      target: ¿Es su primera vez aquí?
      english: Is it your first time here?
      responses:
        - target: Sí, acabo de llegar.
          meaning: Yes, I’ve just arrived.
        - target: No, vengo a menudo.
          meaning: No, I come often.
    wait-five-minutes:
      intent: ask_taxi_wait
      target: ¿Me espera cinco minutos?
      english: Could you wait five minutes for me?
      responses:
        - target: Sí, pero el taxímetro sigue corriendo.
          meaning: Yes, but the meter keeps running.
        - target: Aquí no puedo esperar.
          meaning: I can’t wait here.
    ask-drive-slower:
      intent: ask_drive_slower
      target: ¿Puede ir más despacio, por favor?
      english: Could you slow down, please?
      responses:
        - target: Sí, perdone.
          meaning: Yes, sorry.
        - target: Claro, no hay prisa.
          meaning: Of course, there’s no hurry.
    ask-pull-over:
      intent: ask_pull_over
      target: Pare, por favor. Tengo ganas de vomitar.
      english: Please pull over. I feel sick.
      responses:
        - target: Paro ahora mismo.
          meaning: I’m stopping right now.
        - target: Aquí no puedo; tome esta bolsa.
          meaning: I can’t here; take this bag.
  Arriving and paying:
    whereabouts-shall-drop:
      speakerRole: staff
      target: ¿A qué altura le dejo?
      english: Whereabouts shall I drop you?
      responses:
        - target: En la esquina.
          meaning: On the corner.
        - target: Pasado el semáforo.
          meaning: Just past the lights.
    stop-here:
      intent: ask_stop_here
      target: Pare aquí, por favor.
      english: Stop here, please.
      responses:
        - target: Salga por la derecha.
          meaning: Get out on the right.
        - target: Un poco más adelante, que aquí molesto.
          meaning: A bit further on, I’m in the way here.
    don-think-place:
      target: Creo que no es aquí.
      english: I don’t think this is the place.
      responses:
        - target: Enséñeme otra vez la dirección.
          meaning: Show me the address again.
        - target: La entrada está a la vuelta.
          meaning: The entrance is round the corner.
    what-meter:
      answerInput: price
      target: ¿Cuánto marca?
      english: What’s on the meter?
      responses:
        - target: Doce con cuarenta.
          meaning: Twelve euros forty.
        - target: Dieciocho, más el suplemento.
          meaning: Eighteen, plus the supplement.
    what-supplement:
      target: ¿De qué es este suplemento?
      english: What’s this supplement for?
      responses:
        - target: Por salir de la estación.
          meaning: For starting from the station.
        - target: Es el de noche y festivos.
          meaning: It’s the night and holiday one.
    change-fifty:
      target: ¿Tiene cambio de cincuenta?
      english: Do you have change for a fifty?
      responses:
        - target: Sí, creo que sí.
          meaning: Yes, I think so.
        - target: No, ¿no tiene algo más pequeño?
          meaning: No, do you have anything smaller?
          answers:
            - target: No, ¿puedo pagar con tarjeta?
              english: No, can I pay by card?
            - target: Espere, voy a mirar.
              english: Wait, I’ll look.
    need-receipt:
      speakerRole: staff
      target: ¿Necesita recibo?
      english: Do you need a receipt?
      responses:
        - target: Sí, con el trayecto.
          meaning: Yes, showing the journey.
        - target: No, gracias.
          meaning: No, thank you.
    keep-change:
      intent: leave_tip
      target: Quédese con el cambio.
      english: Keep the change.
      responses:
        - target: Muchas gracias, buen viaje.
          meaning: Thanks very much, have a good trip.
        - target: Gracias, no se deje nada.
          meaning: Thanks, don’t leave anything behind.
    pick-up-later:
      target: ¿Puede venir a buscarnos luego?
      english: Could you pick us up later?
      responses:
        - target: Sí, llámeme a este número.
          meaning: Yes, ring me on this number.
        - target: Ya acabo el turno; llame a la central.
          meaning: My shift is ending; ring the office.
    ask-wait-until-inside:
      intent: ask_wait_until_inside
      target: Por favor, espere hasta que entre.
      english: Please wait until I’m inside.
      responses:
        - target: Claro, espero aquí.
          meaning: Of course, I’ll wait here.
        - target: Aquí no puedo parar, espero en la esquina.
          meaning: I can’t stop here; I’ll wait at the corner.
  Problems:
    price-doesn-match-meter:
      target: El precio no coincide con el taxímetro.
      english: The price doesn’t match the meter.
      responses:
        - target: Falta sumar el peaje.
          meaning: The toll has to be added.
        - target: Perdone, lo he marcado mal.
          meaning: Sorry, I keyed it in wrong.
    want-official-complaint-form:
      target: Quiero la hoja de reclamaciones.
      english: I want the official complaint form.
      responses:
        - target: Aquí la tiene.
          meaning: Here it is.
        - target: Dígame qué ha pasado.
          meaning: Tell me what’s happened.
    left-bag-taxi:
      intent: report_left_in_taxi
      target: Me he dejado {item} en un taxi.
      english: I left {item} in a taxi.
      slots: {item: left_item}
      responses:
        - target: ¿Tiene el número de licencia?
          meaning: Do you have the licence number?
          answers:
            - target: Sí, viene en el recibo.
              english: Yes, it’s on the receipt.
            - target: No, no lo tengo.
              english: No, I don’t have it.
        - target: ¿A qué hora y dónde cogió el taxi?
          meaning: When and where did you get the taxi?
          answers:
            - target: '{around}, {near}.'
              english: '{around}, {near}.'
              slots: {around: around_time, near: near_place}
            - target: No me acuerdo.
              english: I don’t remember.
    dispute-taxi-fare:
      intent: dispute_taxi_fare
      target: Es más de lo que habíamos acordado.
      english: That’s more than we agreed.
      responses:
        - target: Era un precio aproximado.
          meaning: That was a rough price.
        - target: Tiene razón, le cobro lo que le dije.
          meaning: You’re right, I’ll charge what I said.
