note: >-
  “Gasolina” is petrol and “gasóleo” is diesel. Blue lines mean paid parking and yellow lines mean no parking, and many city centres are
  low-emission zones watched by cameras. If you break down, switch on the car’s warning beacon and wait somewhere safe, clear of the
  traffic.
sections:
  Fuel:
    ask-petrol-station:
      intent: ask_petrol_station
      target: ¿Dónde está la gasolinera más cercana?
      english: Where’s the nearest petrol station?
      responses:
        - target: A la salida del pueblo.
          meaning: On the way out of the village.
        - target: En la autovía, a diez kilómetros.
          meaning: On the dual carriageway, ten kilometres away.
    how-much-fuel:
      speakerRole: staff
      target: ¿Cuánto le pongo?
      english: How much shall I put in?
      responses:
        - target: Lleno, por favor.
          meaning: Fill it up, please.
        - target: '{amount}.'
          meaning: '{amount}.'
          slots: {amount: euro_amount=30}
    fill-up-petrol:
      intent: fill_up_petrol
      target: Llénelo de gasolina, por favor.
      english: Fill it up with petrol, please.
      responses:
        - target: ¿Noventa y cinco o noventa y ocho?
          meaning: Ninety-five or ninety-eight?
          answers:
            - target: Noventa y cinco.
              english: Ninety-five.
            - target: Noventa y ocho.
              english: Ninety-eight.
        - target: Es autoservicio; pague primero en caja.
          meaning: It’s self-service; pay at the till first.
    buy-diesel:
      intent: buy_diesel
      target: Llénelo de diésel, por favor.
      english: Fill it up with diesel, please.
      responses:
        - target: Ábrame el depósito.
          meaning: Open the fuel flap for me.
        - target: Pase al surtidor de delante.
          meaning: Move to the pump in front.
    pay-for-pump:
      intent: pay_for_pump
      target: El surtidor {number}, por favor.
      english: Pump number {number}, please.
      slots: {number: number}
      responses:
        - target: Son cincuenta y dos euros.
          meaning: That’s fifty-two euros.
        - target: ¿Con tarjeta o en efectivo?
          meaning: Card or cash?
          answers:
            - target: Con tarjeta.
              english: By card.
            - target: En efectivo.
              english: In cash.
    ask-ev-charger:
      intent: ask_ev_charger
      target: ¿Dónde puedo cargar un coche eléctrico?
      english: Where can I charge an electric car?
      responses:
        - target: Hay cargadores detrás; van con aplicación.
          meaning: There are chargers at the back; they work with an app.
        - target: En el centro comercial.
          meaning: At the shopping centre.
  On the road:
    ask-road-to:
      intent: ask_road_to
      target: ¿Por esta carretera se va {city}?
      english: Is this the road {city}?
      slots: {city: to_city}
      responses:
        - target: Sí, siga todo recto.
          meaning: Yes, keep straight on.
        - target: No, dé la vuelta en la rotonda.
          meaning: No, turn round at the roundabout.
    ask-toll-payment:
      intent: ask_toll_payment
      target: ¿Cómo se paga el peaje?
      english: How do I pay the toll?
      responses:
        - target: Coja el tique y pague al salir.
          meaning: Take the ticket and pay at the exit.
        - target: Este tramo es gratis.
          meaning: This stretch is free.
    ask-restricted-zone:
      intent: ask_restricted_zone
      target: ¿Puedo entrar en el centro con el coche?
      english: Am I allowed to drive into the centre?
      responses:
        - target: No, solo residentes; hay cámaras.
          meaning: No, residents only; there are cameras.
        - target: Sí, si su hotel registra la matrícula.
          meaning: Yes, if your hotel registers your number plate.
    breath-test:
      speakerRole: staff
      target: Control de alcoholemia. Sople aquí, por favor.
      english: Breath test. Blow here, please.
      responses:
        - target: De acuerdo.
          meaning: All right.
        - target: ¿Puede explicarme cómo?
          meaning: Could you explain how?
    ask-road-open:
      intent: ask_road_open
      target: ¿Está abierta la carretera?
      english: Is the road open?
      responses:
        - target: Sí, se puede pasar.
          meaning: Yes, you can get through.
        - target: No, está cortada. Siga el desvío.
          meaning: No, it’s closed. Follow the diversion.
    ask-snow-chains:
      intent: ask_snow_chains
      target: ¿Hacen falta cadenas para la nieve?
      english: Do I need snow chains?
      responses:
        - target: Sí, cadenas o neumáticos de invierno.
          meaning: Yes, chains or winter tyres.
        - target: Hoy no, pero llévelas en el coche.
          meaning: Not today, but keep them in the car.
  Parking:
    ask-park-here:
      intent: ask_park_here
      target: ¿Se puede aparcar aquí?
      english: Can I park here?
      responses:
        - target: Sí, pero es zona azul y hay que pagar.
          meaning: Yes, but it’s a blue zone and you have to pay.
        - target: No, se lo lleva la grúa.
          meaning: No, it’ll be towed away.
    ask-parking-payment:
      intent: ask_parking_payment
      target: ¿Dónde se paga el aparcamiento?
      english: Where do I pay for parking?
      responses:
        - target: En el parquímetro; le pide la matrícula.
          meaning: At the meter; it asks for your number plate.
        - target: En el cajero, antes de coger el coche.
          meaning: At the pay machine, before you collect the car.
    ask-maximum-stay:
      answerInput: number
      target: ¿Cuánto tiempo puedo dejar el coche aquí?
      english: How long can I leave the car here?
      responses:
        - target: Dos horas como máximo.
          meaning: Two hours at most.
        - target: Hasta mañana a las nueve.
          meaning: Until nine tomorrow.
    ask-disabled-parking:
      intent: ask_disabled_parking
      target: ¿Hay alguna plaza para personas con movilidad reducida?
      english: Is there a disabled parking space?
      responses:
        - target: Junto a la entrada; deje la tarjeta a la vista.
          meaning: By the entrance; display your badge.
        - target: Están todas ocupadas.
          meaning: They’re all taken.
    report-car-towed:
      intent: report_car_towed
      target: Creo que la grúa se ha llevado mi coche.
      english: I think my car has been towed away.
      responses:
        - target: Estará en el depósito municipal.
          meaning: It’ll be at the council pound.
        - target: Llame a la policía local con la matrícula.
          meaning: Call the local police with the registration.
    ask-move-car:
      intent: ask_move_car
      target: ¿Puede mover el coche? No puedo salir.
      english: Could you move your car? I can’t get out.
      responses:
        - target: Perdone, ahora mismo lo quito.
          meaning: Sorry, I’ll move it right away.
        - target: No es mío.
          meaning: It isn’t mine.
  Breakdowns and accidents:
    report-breakdown:
      intent: report_breakdown
      target: Se me ha averiado el coche.
      english: My car has broken down.
      responses:
        - target: ¿Dónde está?
          meaning: Where are you?
          answers:
            - target: En la carretera que va {city}.
              english: On the road {city}.
              slots: {city: to_city}
            - target: Le mando mi ubicación.
              english: I’ll send you my location.
        - target: Le mando una grúa.
          meaning: I’ll send a tow truck.
    report-flat-tyre:
      intent: report_flat_tyre
      target: Tengo una rueda pinchada.
      english: I have a flat tyre.
      responses:
        - target: ¿Lleva rueda de repuesto?
          meaning: Do you have a spare wheel?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: No lo sé.
              english: I don’t know.
        - target: Se la arreglo en media hora.
          meaning: I’ll fix it in half an hour.
    report-flat-battery:
      intent: report_flat_battery
      target: El coche se ha quedado sin batería.
      english: The car battery is flat.
      responses:
        - target: Lo arrancamos con las pinzas.
          meaning: We’ll jump-start it.
        - target: Hay que cambiarla.
          meaning: It needs replacing.
    report-car-part-fault:
      intent: report_car_part_fault
      target: Tengo un problema con {part}.
      english: I have a problem with {part}.
      slots: {part: car_part}
      responses:
        - target: Déjeme el coche y lo miro.
          meaning: Leave me the car and I’ll look.
        - target: Hoy no puedo; tráigalo mañana.
          meaning: I can’t today; bring it tomorrow.
    part-must-be-ordered:
      speakerRole: staff
      target: Hay que pedir la pieza.
      english: The part has to be ordered.
      responses:
        - target: ¿Cuándo estará listo?
          meaning: When will it be ready?
        - target: Deme antes un presupuesto.
          meaning: Give me an estimate first.
    report-wrong-fuel:
      intent: report_wrong_fuel
      target: Me he equivocado de combustible.
      english: I’ve put in the wrong fuel.
      responses:
        - target: No arranque; hay que vaciar el depósito.
          meaning: Don’t start it; the tank must be drained.
        - target: Llame a la asistencia de su seguro.
          meaning: Call your insurer’s breakdown service.
    report-minor-collision:
      intent: report_minor_collision
      target: He tenido un accidente de coche. No hay heridos.
      english: I’ve had a car accident. Nobody is hurt.
      responses:
        - target: Rellenen el parte amistoso.
          meaning: Fill in the agreed accident form.
        - target: ¿Los coches cortan el tráfico?
          meaning: Are the cars blocking the traffic?
          answers:
            - target: Sí.
              english: Yes.
            - target: No, ya los hemos apartado.
              english: No, we’ve moved them.
    ask-driver-details:
      intent: ask_driver_details
      target: ¿Me da su nombre y los datos de su seguro?
      english: May I have your name and insurance details?
      responses:
        - target: Sí, los tengo en la guantera.
          meaning: Yes, they’re in the glove box.
        - target: Prefiero esperar a la policía.
          meaning: I’d rather wait for the police.
    report-keys-locked-in:
      intent: report_keys_locked_in
      target: Se me ha cerrado el coche con las llaves dentro.
      english: I’ve locked the keys in the car.
      responses:
        - target: Llamo a la asistencia en carretera.
          meaning: I’ll call roadside assistance.
        - target: ¿Es de alquiler?
          meaning: Is it a hire car?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
