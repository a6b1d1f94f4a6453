note: >-
  Bring your licence, your passport and a credit card in the driver’s name; some licences from outside the EU need an international permit
  as well. Most cars are manual. Photograph every side before you leave, and check the fuel policy and the excess before you sign.
sections:
  At the desk:
    collect-hire-car:
      intent: collect_hire_car
      target: Tengo un coche reservado a nombre de {surname}.
      english: I’ve booked a car in the name of {surname}.
      slots: {surname: surname}
      responses:
        - target: Sí, ya lo tenemos preparado.
          meaning: Yes, we have it ready.
        - target: ¿Tiene el número de reserva?
          meaning: Do you have the booking number?
          answers:
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
            - target: No, no lo tengo.
              english: No, I don’t have it.
    hire-car:
      intent: hire_car
      target: Quería alquilar un coche para {duration}.
      english: I’d like to hire a car for {duration}.
      slots: {duration: duration=three_days}
      responses:
        - target: Tengo uno pequeño a cuarenta euros al día.
          meaning: I have a small one at forty euros a day.
        - target: Sin reserva no nos queda nada.
          meaning: We have nothing left without a booking.
    licence-and-card:
      speakerRole: staff
      target: Necesito el carné de conducir y una tarjeta de crédito.
      english: I need your driving licence and a credit card.
      responses:
        - target: Aquí tiene.
          meaning: Here you are.
        - target: ¿Vale una de débito?
          meaning: Will a debit card do?
    present-driving-licence:
      intent: present_driving_licence
      target: Aquí tiene mi carné de conducir.
      english: Here’s my driving licence.
      responses:
        - target: Gracias; el pasaporte también, por favor.
          meaning: Thank you; your passport too, please.
        - target: ¿Tiene el permiso internacional?
          meaning: Do you have an international permit?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, no lo tengo.
              english: No, I don’t have one.
    ask-automatic-car:
      intent: ask_automatic_car
      target: ¿Tienen alguno automático?
      english: Do you have an automatic?
      responses:
        - target: Sí, con suplemento.
          meaning: Yes, for an extra charge.
        - target: Hoy solo quedan manuales.
          meaning: There are only manuals left today.
    ask-hire-child-seat:
      intent: ask_hire_child_seat
      target: Necesito una silla de coche para un niño de {years}.
      english: I need a car seat for a child who is {years} old.
      slots: {years: child_seat_age}
      responses:
        - target: ¿Cuánto pesa?
          meaning: How much does the child weigh?
          answers:
            - target: Pesa {kilos}.
              english: The child weighs {kilos}.
              slots: {kilos: child_seat_weight}
            - target: No lo sé.
              english: I don’t know.
        - target: Se la dan con el coche; la instala usted.
          meaning: You’ll get it with the car; you fit it yourself.
    ask-hand-controls:
      intent: ask_hand_controls
      target: ¿Tienen un coche adaptado con mandos en el volante?
      english: Do you have a car adapted with hand controls?
      responses:
        - target: Hay que pedirlo con unos días de antelación.
          meaning: It has to be requested a few days ahead.
        - target: No tenemos coches adaptados.
          meaning: We have no adapted cars.
    add-second-driver:
      intent: add_second_driver
      target: ¿Puedo añadir un segundo conductor?
      english: Can I add a second driver?
      responses:
        - target: Sí, son nueve euros al día.
          meaning: Yes, it’s nine euros a day.
        - target: Sí, pero tiene que venir con su carné.
          meaning: Yes, but they must come with their licence.
  Insurance:
    want-full-cover:
      speakerRole: staff
      target: ¿Quiere el seguro a todo riesgo?
      english: Would you like full insurance?
      responses:
        - target: ¿Cuánto cuesta al día?
          meaning: How much is it a day?
        - target: No, ya tengo mi propio seguro.
          meaning: No, I already have my own insurance.
    ask-insurance-cover:
      intent: ask_insurance_cover
      target: ¿Qué cubre el seguro?
      english: What does the insurance cover?
      responses:
        - target: Daños y robo, con franquicia.
          meaning: Damage and theft, with an excess.
        - target: Todo menos ruedas y cristales.
          meaning: Everything except tyres and glass.
    ask-insurance-excess:
      intent: ask_insurance_excess
      target: ¿De cuánto es la franquicia?
      english: How much is the excess?
      responses:
        - target: De novecientos euros.
          meaning: Nine hundred euros.
        - target: Con su tarifa no hay franquicia.
          meaning: There’s no excess on your rate.
    decline-extra-insurance:
      intent: decline_extra_insurance
      target: No quiero ningún seguro adicional.
      english: I don’t want any extra insurance.
      responses:
        - target: De acuerdo, firme aquí.
          meaning: All right, sign here.
        - target: Entonces le bloqueamos la fianza en la tarjeta.
          meaning: Then we’ll hold the deposit on your card.
    ask-hire-deposit:
      intent: ask_hire_deposit
      target: ¿Cuánto hay que dejar de fianza?
      english: How much is the deposit?
      responses:
        - target: Trescientos euros.
          meaning: Three hundred euros.
        - target: Lo mismo que la franquicia.
          meaning: The same as the excess.
    ask-cross-border:
      intent: ask_cross_border
      target: ¿Puedo cruzar la frontera con el coche?
      english: Can I drive it across the border?
      responses:
        - target: A Portugal y a Francia sí, pagando un extra.
          meaning: To Portugal and France, yes, for an extra charge.
        - target: No, no puede salir de España.
          meaning: No, it can’t leave Spain.
    ask-take-on-ferry:
      target: ¿Puedo llevarlo en ferri a otra isla?
      english: Can I take it by ferry to another island?
      responses:
        - target: Solo con nuestra autorización.
          meaning: Only with our permission.
        - target: No, el seguro no lo cubre.
          meaning: No, the insurance doesn’t cover that.
  The car:
    ask-fuel-type:
      intent: ask_fuel_type
      target: ¿Qué combustible lleva?
      english: What fuel does it take?
      responses:
        - target: Gasolina de noventa y cinco.
          meaning: Ninety-five octane petrol.
        - target: Es diésel.
          meaning: It’s a diesel.
    ask-return-full:
      intent: ask_return_full
      target: ¿Lo devuelvo con el depósito lleno?
      english: Do I return it with a full tank?
      responses:
        - target: Sí, igual que se lo lleva.
          meaning: Yes, just as you take it.
        - target: No, el combustible ya está pagado.
          meaning: No, the fuel is already paid for.
    ask-emissions-badge:
      target: ¿Qué etiqueta ambiental tiene el coche?
      english: Which emissions sticker does the car have?
      responses:
        - target: La verde; está en el parabrisas.
          meaning: The green one; it’s on the windscreen.
        - target: La eco, porque es híbrido.
          meaning: The Eco one, as it’s a hybrid.
    note-existing-damage:
      intent: note_existing_damage
      target: Aquí hay un arañazo. Anótelo, por favor.
      english: There’s a scratch here. Please note it down.
      responses:
        - target: Lo añado al contrato.
          meaning: I’ll add it to the contract.
        - target: Ya está apuntado, mire.
          meaning: It’s already noted, look.
    ask-breakdown-number:
      intent: ask_breakdown_number
      target: ¿A quién llamo si se avería?
      english: Who do I call if it breaks down?
      responses:
        - target: Al teléfono de asistencia del contrato.
          meaning: The assistance number on the contract.
        - target: El número viene en el llavero.
          meaning: The number is on the key ring.
  Returning:
    ask-where-return-car:
      intent: ask_where_return_car
      target: ¿Dónde devuelvo el coche?
      english: Where do I return the car?
      responses:
        - target: Aquí mismo; siga los carteles.
          meaning: Right here; follow the signs.
        - target: En el aparcamiento, y deje la llave en el buzón.
          meaning: In the car park, and leave the key in the box.
    any-trouble-with-car:
      speakerRole: staff
      target: ¿Ha tenido algún problema con el coche?
      english: Have you had any trouble with the car?
      responses:
        - target: No, todo bien.
          meaning: No, all fine.
        - target: Sí, con {part}.
          meaning: Yes, with {part}.
          slots: {part: car_part}
    dispute-car-damage:
      intent: dispute_car_damage
      target: Ese daño ya estaba.
      english: That damage was already there.
      responses:
        - target: ¿Tiene fotos de la recogida?
          meaning: Do you have photos from when you collected it?
          answers:
            - target: Sí, mire.
              english: Yes, look.
            - target: No, pero lo dije en el mostrador.
              english: No, but I mentioned it at the desk.
        - target: Es verdad, viene en el contrato.
          meaning: You’re right, it’s on the contract.
