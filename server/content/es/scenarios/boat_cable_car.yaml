note: >-
  Ferries check ID, and the “residente” fare is only for people who live in the islands, Ceuta or Melilla. A cable car is a “teleférico”.
  Wind can stop both boats and cable cars at short notice, so ask about the last one back before you set off.
sections:
  Boat tickets:
    buy-ferry-tickets:
      intent: buy_ferry_tickets
      target: '{tickets} para el próximo barco, por favor.'
      english: '{tickets} for the next boat, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: ¿Solo ida o ida y vuelta?
          meaning: Single or return?
          answers:
            - target: Solo ida.
              english: One way.
            - target: Ida y vuelta.
              english: Return.
        - target: Ese va completo.
          meaning: That one is full.
    are-you-resident:
      speakerRole: staff
      target: ¿Es residente?
      english: Are you a resident?
      responses:
        - target: No, soy turista.
          meaning: No, I’m a tourist.
        - target: Sí, aquí tiene el certificado.
          meaning: Yes, here’s the certificate.
    ask-next-boat:
      intent: ask_next_boat
      target: ¿Cuándo sale el próximo barco?
      english: When’s the next boat?
      responses:
        - target: A las diez y media.
          meaning: At half past ten.
        - target: Hoy no sale por el mal tiempo.
          meaning: It isn’t sailing today because of the weather.
    ask-last-boat:
      intent: ask_last_boat
      target: ¿A qué hora es el último barco de vuelta?
      english: When’s the last boat back?
      responses:
        - target: A las siete de la tarde.
          meaning: At seven in the evening.
        - target: La hora de vuelta viene en su billete.
          meaning: Your return time is on your ticket.
    ask-crossing-duration:
      intent: ask_crossing_duration
      target: ¿Cuánto dura la travesía?
      english: How long is the crossing?
      responses:
        - target: Treinta y cinco minutos.
          meaning: Thirty-five minutes.
        - target: Dos horas en el rápido.
          meaning: Two hours on the fast one.
    ask-car-on-ferry:
      intent: ask_car_on_ferry
      target: ¿Puedo embarcar el coche?
      english: Can I take a car on the ferry?
      responses:
        - target: Sí, son sesenta euros más.
          meaning: Yes, it’s sixty euros more.
        - target: No, este es solo de pasajeros.
          meaning: No, this one is for foot passengers only.
    ask-boat-trip:
      intent: ask_boat_trip
      target: ¿Hay algún paseo en barco hoy?
      english: Is there a boat trip today?
      responses:
        - target: Sí, sale a las cuatro.
          meaning: Yes, it leaves at four.
        - target: Solo si se junta un grupo.
          meaning: Only if there are enough people.
  Boarding:
    ask-boat-pier:
      intent: ask_boat_pier
      target: ¿De dónde sale el barco?
      english: Where does the boat leave from?
      responses:
        - target: Del muelle dos.
          meaning: From pier two.
        - target: De aquí mismo.
          meaning: From right here.
    confirm-boat-destination:
      intent: confirm_boat_destination
      target: ¿Este barco va {port}?
      english: Does this boat go {port}?
      slots: {port: to_port}
      responses:
        - target: Sí, ya puede embarcar.
          meaning: Yes, you can board now.
        - target: No, pregunte en la taquilla.
          meaning: No, ask at the ticket office.
    boarding-pass-and-id:
      speakerRole: staff
      target: Tarjeta de embarque y documentación, por favor.
      english: Boarding pass and ID, please.
      responses:
        - target: Aquí tiene.
          meaning: Here you are.
        - target: ¿Dónde se saca la tarjeta de embarque?
          meaning: Where do I get the boarding pass?
    ask-board-with-wheelchair:
      intent: ask_board_with_wheelchair
      target: ¿Puedo subir con silla de ruedas?
      english: Can I get on with a wheelchair?
      responses:
        - target: Sí, le ponemos la rampa.
          meaning: Yes, we’ll put the ramp out.
        - target: Solo si se puede plegar.
          meaning: Only if it folds.
    ask-sea-rough:
      intent: ask_sea_rough
      target: ¿Está el mar revuelto hoy?
      english: Is the sea rough today?
      responses:
        - target: No, está como un plato.
          meaning: No, it’s dead calm.
        - target: Sí, se va a mover bastante.
          meaning: Yes, it’ll be quite bumpy.
    ask-sit-on-deck:
      intent: ask_sit_on_deck
      target: ¿Podemos sentarnos en cubierta?
      english: Can we sit out on deck?
      responses:
        - target: Sí, por esa escalera.
          meaning: Yes, up those stairs.
        - target: Hoy está cerrada por el viento.
          meaning: It’s closed today because of the wind.
    ask-life-jackets:
      intent: ask_life_jackets
      target: ¿Dónde están los chalecos salvavidas?
      english: Where are the life jackets?
      responses:
        - target: Debajo de los asientos.
          meaning: Under the seats.
        - target: En esos armarios, también los de niño.
          meaning: In those lockers, children’s too.
    report-seasick:
      intent: report_seasick
      target: Me estoy mareando con el movimiento del barco.
      english: I feel seasick.
      responses:
        - target: Tome una bolsa y mire al horizonte.
          meaning: Take a bag and look at the horizon.
        - target: Siéntese en el centro, que se mueve menos.
          meaning: Sit in the middle, where it moves less.
  Cable cars:
    ask-cable-car-running:
      intent: ask_cable_car_running
      target: ¿Funciona hoy el teleférico?
      english: Is the cable car running today?
      responses:
        - target: Sí, con normalidad.
          meaning: Yes, as normal.
        - target: No, está parado por el viento.
          meaning: No, it’s stopped because of the wind.
    buy-cable-car-return:
      intent: buy_cable_car_return
      target: '{tickets} de subida y bajada, por favor.'
      english: '{tickets} to the top and back, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Son quince euros por persona.
          meaning: It’s fifteen euros per person.
        - target: Hay una hora de espera.
          meaning: There’s an hour’s wait.
    buy-cable-car-single:
      intent: buy_cable_car_single
      target: Solo subida, por favor.
      english: One way up, please.
      responses:
        - target: Son nueve euros.
          meaning: That’s nine euros.
        - target: Solo vendemos ida y vuelta.
          meaning: We only sell returns.
    ask-view-at-top:
      intent: ask_view_at_top
      target: ¿Está despejado arriba?
      english: Is it clear at the top?
      responses:
        - target: Sí, hoy se ve todo.
          meaning: Yes, you can see everything today.
        - target: No, hay niebla.
          meaning: No, it’s foggy.
    ask-cold-at-top:
      target: ¿Hace frío arriba?
      english: Is it cold at the top?
      responses:
        - target: Sí, lleve algo de abrigo.
          meaning: Yes, take something warm.
        - target: No, más o menos como aquí.
          meaning: No, about the same as here.
    wait-next-cabin:
      speakerRole: staff
      target: Esperen a la siguiente cabina.
      english: Wait for the next cabin.
      responses:
        - target: ¿Podemos ir todos juntos?
          meaning: Can we all go together?
        - target: Vale, esperamos.
          meaning: OK, we’ll wait.
    ask-last-ride-down:
      intent: ask_last_ride_down
      target: ¿A qué hora es la última bajada?
      english: When’s the last ride down?
      responses:
        - target: A las seis y media.
          meaning: At half past six.
        - target: A las ocho, si no hay viento.
          meaning: At eight, if there’s no wind.
    buy-ski-pass:
      intent: buy_ski_pass
      target: Un forfait para {duration}, por favor.
      english: A ski pass for {duration}, please.
      slots: {duration: duration=three_days}
      responses:
        - target: ¿A partir de hoy?
          meaning: Starting today?
          answers:
            - target: Sí, a partir de hoy.
              english: Yes, from today.
            - target: No, a partir de mañana.
              english: No, from tomorrow.
        - target: Aquí tiene. La tarjeta lleva una fianza.
          meaning: Here you are. There’s a deposit for the card.
