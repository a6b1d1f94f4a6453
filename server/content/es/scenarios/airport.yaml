note: >-
  Greet the agent and have your passport and booking ready. Signs are also in English, and in Catalan, Basque or Galician where those are
  spoken. Gates are often not called aloud, so watch the screens and allow time for passport control near the gate.
sections:
  Checking in:
    where-check-flight:
      intent: ask_check_in_desk
      answerInput: number
      target: ¿Dónde se factura este vuelo?
      english: Where do I check in for this flight?
      responses:
        - target: Mostradores del diez al quince.
          meaning: Desks ten to fifteen.
        - target: Es en la otra terminal.
          meaning: It’s in the other terminal.
    checking-bags:
      speakerRole: staff
      target: ¿Va a facturar alguna maleta?
      english: Are you checking in any bags?
      responses:
        - target: Sí, esta.
          meaning: Yes, this one.
        - target: No, solo llevo equipaje de mano.
          meaning: No, I only have hand luggage.
    batteries-suitcase:
      speakerRole: staff
      target: ¿Lleva baterías en la maleta?
      english: Are there batteries in your suitcase?
      responses:
        - target: No, van en la mochila.
          meaning: No, they’re in my rucksack.
        - target: Sí, ahora las saco.
          meaning: Yes, I’ll take them out.
    three-kilos-over:
      speakerRole: staff
      target: Se pasa tres kilos.
      english: It’s three kilos over.
      responses:
        - target: Voy a sacar algo.
          meaning: I’ll take something out.
        - target: ¿Cuánto cuesta el exceso?
          meaning: How much is the excess?
    take-into-cabin:
      intent: ask_cabin_bag
      target: ¿Puedo subir esto a cabina?
      english: Can I take this into the cabin?
      responses:
        - target: Si cabe en el medidor, sí.
          meaning: Yes, if it fits in the sizer.
        - target: No, tiene que ir en bodega.
          meaning: No, it has to go in the hold.
    print-boarding-pass:
      target: ¿Me imprime la tarjeta de embarque?
      english: Could you print my boarding pass?
      responses:
        - target: Sí, deme el pasaporte.
          meaning: Yes, give me your passport.
        - target: Tiene un coste; mejor use el móvil.
          meaning: There’s a charge; better use your phone.
    case-checked-through:
      target: ¿La maleta va hasta el destino final?
      english: Is my case checked through?
      responses:
        - target: Sí, no tiene que recogerla.
          meaning: Yes, you don’t need to collect it.
        - target: No, recójala en la escala.
          meaning: No, collect it at the stopover.
    where-validate-vat-refund:
      target: ¿Dónde se valida la devolución del IVA?
      english: Where do I validate my VAT refund?
      responses:
        - target: En las máquinas de la aduana.
          meaning: At the machines by customs.
        - target: Allí, antes de facturar las compras.
          meaning: Over there, before you check in your purchases.
    check-in-bags:
      intent: check_in_bags
      target: Tengo {bags} para facturar.
      english: I have {bags} to check in.
      slots: {bags: bag_count}
      responses:
        - target: Ponga el equipaje en la báscula.
          meaning: Put your luggage on the scales.
        - target: Su tarifa no incluye equipaje.
          meaning: Your fare doesn’t include luggage.
  Seats and help:
    ask-seats-together:
      intent: ask_seats_together
      target: ¿Podemos sentarnos juntos?
      english: Can we sit together?
      responses:
        - target: Sí, en la fila dieciocho.
          meaning: Yes, in row eighteen.
        - target: Ya no quedan asientos juntos.
          meaning: There are no seats together left.
    aisle-seat-left:
      target: ¿Queda algún asiento de pasillo?
      english: Is there an aisle seat left?
      responses:
        - target: En la fila veinte.
          meaning: In row twenty.
        - target: El vuelo va lleno.
          meaning: The flight is full.
    take-pushchair-plane:
      intent: ask_pushchair_to_gate
      target: ¿Puedo llevar el carrito hasta el avión?
      english: Can I take the pushchair to the plane?
      responses:
        - target: Sí, déjelo en la puerta.
          meaning: Yes, leave it at the door.
        - target: Ese va por equipajes especiales.
          meaning: That one goes via oversized baggage.
    requested-wheelchair:
      intent: state_special_assistance
      target: He solicitado una silla de ruedas.
      english: I’ve requested a wheelchair.
      responses:
        - target: Ya viene un asistente.
          meaning: An assistant is on the way.
        - target: ¿Puede subir escaleras?
          meaning: Can you climb stairs?
          answers:
            - target: Sí, despacio.
              english: Yes, slowly.
            - target: No, no puedo.
              english: No, I can’t.
  Security:
    need-take-liquids-out:
      target: ¿Hay que sacar los líquidos?
      english: Do I need to take liquids out?
      responses:
        - target: Sí, y también el portátil.
          meaning: Yes, and your laptop too.
        - target: No, déjelo todo dentro.
          meaning: No, leave everything in.
    take-off-belt-boots:
      speakerRole: staff
      target: Quítese el cinturón y las botas.
      english: Take off your belt and boots.
      responses:
        - target: ¿El reloj también?
          meaning: My watch too?
        - target: ¿Puedo sentarme un momento?
          meaning: May I sit down for a moment?
    bag:
      speakerRole: staff
      target: ¿Es suya esta bolsa?
      english: Is this your bag?
      responses:
        - target: Sí, ¿la abro?
          meaning: Yes, shall I open it?
        - target: No, no es mía.
          meaning: No, it isn’t mine.
    carrying-liquid-medication:
      target: Llevo medicación líquida.
      english: I’m carrying liquid medication.
      responses:
        - target: ¿Tiene la receta?
          meaning: Do you have the prescription?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No la llevo encima.
              english: I don’t have it on me.
        - target: Póngala en otra bandeja.
          meaning: Put it in another tray.
    declare-medicines:
      intent: declare_medicines
      target: Son mis medicamentos. Tengo la receta.
      english: These are my medicines. I have a prescription.
      responses:
        - target: De acuerdo, puede pasar.
          meaning: All right, you can go through.
        - target: Tenemos que analizarlos; es un momento.
          meaning: We need to test them; it won’t take long.
    pacemaker:
      intent: declare_pacemaker
      target: Tengo un marcapasos.
      english: I have a pacemaker.
      responses:
        - target: No pase por el arco.
          meaning: Don’t go through the scanner.
        - target: Le hacemos un control manual.
          meaning: We’ll do a hand search.
    flight-leaves-very-soon:
      intent: ask_go_ahead
      target: Mi vuelo sale enseguida, ¿me deja pasar?
      english: My flight leaves very soon. May I go ahead?
      responses:
        - target: Pase, pase.
          meaning: Go on, go ahead.
        - target: El mío también, lo siento.
          meaning: So does mine, sorry.
  Passports:
    which-queue-non-eu:
      target: ¿Cuál es la cola para pasaportes no comunitarios?
      english: Which queue is for non-EU passports?
      responses:
        - target: La de la izquierda.
          meaning: The one on the left.
        - target: Pase primero por las máquinas.
          meaning: Go to the machines first.
    what-purpose-trip:
      speakerRole: staff
      target: ¿Cuál es el motivo de su viaje?
      english: What’s the purpose of your trip?
      responses:
        - target: Vengo de vacaciones.
          meaning: I’m here on holiday.
        - target: Vengo por trabajo.
          meaning: I’m here for work.
    how-many-days-staying:
      speakerRole: staff
      target: ¿Cuántos días se queda?
      english: How many days are you staying?
      responses:
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration}
        - target: Aquí tiene mi billete de vuelta.
          meaning: Here’s my return ticket.
    state-trip-purpose:
      intent: state_trip_purpose
      target: Vengo {duration} de vacaciones.
      english: I’m here on holiday for {duration}.
      slots: {duration: duration}
      responses:
        - target: ¿Dónde se aloja?
          meaning: Where are you staying?
          answers:
            - target: En un hotel; aquí tiene la reserva.
              english: At a hotel; here’s the booking.
            - target: En casa de unos amigos.
              english: With friends.
        - target: Adelante, feliz estancia.
          meaning: Go ahead, enjoy your stay.
    state-business-trip:
      intent: state_business_trip
      target: Vengo por trabajo.
      english: I’m here on business.
      responses:
        - target: ¿Cuánto tiempo se queda?
          meaning: How long are you staying?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration=three_days}
            - target: Vuelvo {day}.
              english: I go back {day}.
              slots: {day: on_day=friday}
        - target: Enséñeme el billete de vuelta.
          meaning: Show me your return ticket.
    ask-border-biometrics:
      intent: ask_border_biometrics
      target: ¿Tienen que tomarme las huellas y una foto?
      english: Do you need my fingerprints and a photograph?
      responses:
        - target: Sí, ponga los dedos aquí y mire a la cámara.
          meaning: Yes, put your fingers here and look at the camera.
        - target: No, ya tenemos sus datos.
          meaning: No, we already have your details.
  At the gate:
    gate-been-announced:
      answerInput: number
      target: ¿Se sabe ya la puerta de embarque?
      english: Has the gate been announced?
      responses:
        - target: Sí, la treinta y dos.
          meaning: Yes, thirty-two.
        - target: Sale cuarenta minutos antes.
          meaning: It comes up forty minutes before.
    how-long-take-reach:
      answerInput: number
      target: ¿Cuánto se tarda hasta la puerta?
      english: How long does it take to reach the gate?
      responses:
        - target: Un cuarto de hora andando.
          meaning: A quarter of an hour on foot.
        - target: Está aquí al lado.
          meaning: It’s just here.
    boarding-started:
      target: ¿Han empezado a embarcar?
      english: Has boarding started?
      responses:
        - target: Solo los grupos uno y dos.
          meaning: Only groups one and two.
        - target: Sí, es la última llamada.
          meaning: Yes, it’s the final call.
    fountain-fill-bottle:
      target: ¿Hay una fuente para llenar la botella?
      english: Is there a fountain to fill my bottle?
      responses:
        - target: Junto a los aseos.
          meaning: Next to the toilets.
        - target: Después del control.
          meaning: After security.
    flight-time:
      intent: ask_flight_delayed
      target: ¿El vuelo sale a su hora?
      english: Is the flight on time?
      responses:
        - target: De momento, sí.
          meaning: So far, yes.
        - target: Lleva una hora de retraso.
          meaning: It’s an hour late.
    baby-feeding-room:
      target: ¿Hay sala de lactancia?
      english: Is there a baby-feeding room?
      responses:
        - target: Sí, al lado de la zona infantil.
          meaning: Yes, beside the play area.
        - target: Aquí solo hay cambiador.
          meaning: There’s only a changing table here.
    ask-gate:
      intent: ask_gate
      target: ¿De qué puerta sale mi vuelo?
      english: Which gate is my flight?
      responses:
        - target: De la veinticuatro.
          meaning: Gate twenty-four.
        - target: Aún no ha salido en las pantallas.
          meaning: It isn’t on the screens yet.
  Problems:
    flight-cancelled-what-options:
      intent: report_flight_cancelled
      target: Han cancelado mi vuelo, ¿qué opciones tengo?
      english: My flight is cancelled. What are my options?
      responses:
        - target: Hay plaza mañana temprano.
          meaning: There’s a seat early tomorrow.
        - target: Otro vuelo o el reembolso.
          meaning: Another flight or a refund.
    missed-connection:
      target: He perdido la conexión.
      english: I’ve missed my connection.
      responses:
        - target: Ya tiene plaza en el siguiente.
          meaning: You’re already booked on the next one.
        - target: ¿Iba todo en la misma reserva?
          meaning: Was it all on the same booking?
          answers:
            - target: Sí, en la misma.
              english: Yes, the same one.
            - target: No, en dos distintas.
              english: No, two different ones.
    provide-hotel-meals:
      intent: ask_delay_vouchers
      target: ¿Nos dan hotel y comida?
      english: Will you provide a hotel and meals?
      responses:
        - target: Sí, aquí tienen los vales.
          meaning: Yes, here are your vouchers.
        - target: Guarden los recibos y reclamen.
          meaning: Keep your receipts and claim.
    need-written-proof-delay:
      target: Necesito un justificante del retraso.
      english: I need written proof of the delay.
      responses:
        - target: Se lo imprimo.
          meaning: I’ll print it for you.
        - target: Se pide en la web.
          meaning: You request it online.
    suitcase-hasn-arrived:
      intent: report_lost_luggage
      target: Mi maleta no ha llegado.
      english: My suitcase hasn’t arrived.
      responses:
        - target: Déjeme la etiqueta del equipaje.
          meaning: Let me have your baggage tag.
        - target: Viene en el próximo vuelo.
          meaning: It’s coming on the next flight.
    suitcase-been-damaged:
      intent: report_damaged_luggage
      target: Me han roto la maleta.
      english: My suitcase has been damaged.
      responses:
        - target: Hay que hacer un parte antes de salir.
          meaning: You must file a report before leaving.
        - target: Vaya al mostrador de su compañía.
          meaning: Go to your airline’s desk.
    send-hotel:
      intent: ask_luggage_delivery
      target: ¿Me la pueden mandar al hotel?
      english: Can you send it to my hotel?
      responses:
        - target: Sí, apunte la dirección.
          meaning: Yes, write down the address.
        - target: Le llamamos cuando llegue.
          meaning: We’ll ring you when it arrives.
    left-phone-security:
      target: Me he dejado el móvil en el control.
      english: I left my phone at security.
      responses:
        - target: ¿Cómo es la funda?
          meaning: What does the case look like?
          answers:
            - target: De color {colour}.
              english: It’s {colour}.
              slots: {colour: colour=black}
            - target: No lleva funda.
              english: It has no case.
        - target: Pregunte a la Guardia Civil.
          meaning: Ask the Guardia Civil officers.
    report-missed-flight:
      intent: report_missed_flight
      target: He perdido el vuelo.
      english: I’ve missed my flight.
      responses:
        - target: Vaya al mostrador de la compañía.
          meaning: Go to the airline’s desk.
        - target: Hay otro esta tarde, pagando la diferencia.
          meaning: There’s another this afternoon, if you pay the difference.
    report-wheelchair-damage:
      intent: report_wheelchair_damage
      target: Me han dañado la silla de ruedas.
      english: My wheelchair has been damaged.
      responses:
        - target: Lo siento, vamos a hacer el parte ahora mismo.
          meaning: I’m sorry; let’s fill in a report right away.
        - target: ¿Necesita que le prestemos una?
          meaning: Do you need to borrow one?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
    ask-rebooking:
      intent: ask_rebooking
      target: ¿Me puede poner en el próximo vuelo?
      english: Can you put me on the next flight?
      responses:
        - target: Sí, todavía quedan plazas.
          meaning: Yes, there are still seats.
        - target: Va completo. No hay plazas hasta mañana.
          meaning: It’s full. There are no seats until tomorrow.
    report-missing-pushchair:
      intent: report_missing_pushchair
      target: Nuestro carrito de bebé no ha llegado.
      english: Our pushchair hasn’t arrived.
      responses:
        - target: Mire en la cinta de equipajes especiales.
          meaning: Check the oversized baggage belt.
        - target: ¿Tiene el resguardo del equipaje?
          meaning: Do you have the baggage receipt?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, no lo tengo.
              english: No, I don’t have it.
  Arriving:
    which-belt-bags:
      intent: ask_baggage_belt
      target: ¿Por qué cinta salen las maletas?
      english: Which belt are the bags on?
      responses:
        - target: Por la seis.
          meaning: Number six.
        - target: Las de fuera de la Unión, al fondo.
          meaning: Those from outside the EU are at the far end.
    anything-declare:
      speakerRole: staff
      target: ¿Algo que declarar?
      english: Anything to declare?
      responses:
        - target: Nada, solo ropa.
          meaning: Nothing, just clothes.
        - target: Llevo algo de comida.
          meaning: I have some food.
    where-pick-up-hire:
      target: ¿Dónde se recogen los coches de alquiler?
      english: Where do I pick up a hire car?
      responses:
        - target: En la planta baja del aparcamiento.
          meaning: On the ground floor of the car park.
        - target: Los de su compañía le recogen en furgoneta.
          meaning: Your hire company will pick you up in a minibus.
    how-get-other-terminal:
      target: ¿Cómo llego a la otra terminal?
      english: How do I get to the other terminal?
      responses:
        - target: Hay un autobús gratuito.
          meaning: There’s a free bus.
        - target: Andando, por ese pasillo.
          meaning: On foot, along that corridor.
    what-cheapest-way-into:
      target: ¿Cuál es la forma más barata de ir al centro?
      english: What’s the cheapest way into town?
      responses:
        - target: El autobús urbano.
          meaning: The city bus.
        - target: Si son cuatro, un taxi.
          meaning: If there are four of you, a taxi.
    where-buy-sim-card:
      target: ¿Dónde venden tarjetas de prepago para el móvil?
      english: Where can I buy a pay-as-you-go SIM card?
      responses:
        - target: En la tienda de llegadas.
          meaning: At the shop in arrivals.
        - target: En la ciudad son más baratas.
          meaning: They’re cheaper in town.
    where-wait-someone-who:
      target: ¿Dónde espero a alguien que llega ahora?
      english: Where do I wait for someone who’s just landing?
      responses:
        - target: Frente a esas puertas.
          meaning: Opposite those doors.
        - target: ¿De dónde viene el vuelo?
          meaning: Where is the flight from?
          answers:
            - target: '{origin}.'
              english: '{origin}.'
              slots: {origin: from_country}
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
    declare-nothing:
      intent: declare_nothing
      target: No tengo nada que declarar.
      english: I have nothing to declare.
      responses:
        - target: Puede continuar.
          meaning: You may carry on.
        - target: Abra la maleta, por favor.
          meaning: Open your suitcase, please.
    ask-way-into-town:
      intent: ask_way_into_town
      target: ¿Cómo se va al centro?
      english: How do I get into town?
      responses:
        - target: El autobús sale de ahí fuera.
          meaning: The bus leaves from just outside.
        - target: A esta hora, solo en taxi.
          meaning: At this hour, only by taxi.
