note: >-
  Greet the attendant and have your ticket ready, with ID if it is in your name or reduced. Many museums close on Mondays and have free
  periods, while the famous monuments sell timed tickets well ahead. In churches, cover your shoulders and keep clear of services.
sections:
  Tickets:
    two-tickets:
      answerInput: price
      target: '{entries}, por favor.'
      english: '{entries}, please.'
      slots: {entries: admission_count}
      responses:
        - target: ¿Tarifa general o reducida?
          meaning: Full price or reduced?
          answers:
            - target: General.
              english: Full price.
            - target: Reducida.
              english: Reduced.
        - target: El próximo pase es a las cuatro.
          meaning: The next slot is at four.
    already-ticket:
      speakerRole: staff
      target: ¿Tiene ya la entrada?
      english: Do you already have a ticket?
      responses:
        - target: Sí, la compré por internet.
          meaning: Yes, I bought it online.
        - target: No, ¿dónde se saca?
          meaning: No, where do I get one?
    queue-buying-or-going:
      target: ¿Esta cola es para comprar o para entrar?
      english: Is this queue for buying or for going in?
      responses:
        - target: Para comprar.
          meaning: For buying.
        - target: Con entrada, pase directamente.
          meaning: If you have a ticket, go straight in.
    tickets-left-today:
      target: ¿Quedan entradas para hoy?
      english: Are there tickets left for today?
      responses:
        - target: Solo a última hora.
          meaning: Only for the last slot.
        - target: Están agotadas.
          meaning: They’re sold out.
    which-country:
      speakerRole: staff
      target: ¿De qué país viene?
      english: Which country are you from?
      responses:
        - target: '{origin}.'
          meaning: '{origin}.'
          slots: {origin: from_country}
        - target: De Irlanda.
          meaning: From Ireland.
    include-temporary-exhibition:
      target: ¿Incluye la exposición temporal?
      english: Does it include the temporary exhibition?
      responses:
        - target: Sí, lo incluye todo.
          meaning: Yes, it covers everything.
        - target: No, son cuatro euros más.
          meaning: No, that’s four euros more.
    late-slot-go:
      target: Se me ha pasado la hora de la entrada, ¿puedo pasar?
      english: I’ve missed the time on my ticket. Can I go in?
      responses:
        - target: Sí, pase rápido.
          meaning: Yes, go in quickly.
        - target: Pregunte en taquilla si se la cambian.
          meaning: Ask at the desk if they’ll change it.
    when-last-entry:
      intent: ask_last_entry
      target: ¿A qué hora es el último acceso?
      english: When is last entry?
      responses:
        - target: Una hora antes del cierre.
          meaning: An hour before closing.
        - target: Ya no se puede entrar.
          meaning: It’s too late to go in.
    buy-museum-tickets:
      intent: buy_museum_tickets
      target: '{adults}, por favor.'
      english: '{adults}, please.'
      slots: {adults: adult_count}
      responses:
        - target: Son doce euros por persona.
          meaning: It’s twelve euros per person.
        - target: Hoy la entrada es gratuita.
          meaning: Entry is free today.
    state-online-booking:
      intent: state_online_booking
      target: He reservado por internet.
      english: I’ve booked online.
      responses:
        - target: Enséñeme el código.
          meaning: Show me the code.
        - target: Vaya directamente al control.
          meaning: Go straight to the ticket check.
  Discounts:
    student-discount:
      intent: ask_student_discount
      target: ¿Hay descuento para estudiantes?
      english: Is there a student discount?
      responses:
        - target: Sí, con el carné.
          meaning: Yes, with your card.
        - target: Solo hasta los veinticinco años.
          meaning: Only up to age twenty-five.
    pensioners-pay-less:
      intent: ask_senior_discount
      target: ¿Los jubilados pagan menos?
      english: Do pensioners pay less?
      responses:
        - target: La mitad, desde los sesenta y cinco.
          meaning: Half, from sixty-five.
        - target: Solo los de la Unión Europea.
          meaning: Only those from the EU.
    up-what-age-children:
      intent: ask_children_free
      answerInput: number
      target: ¿Hasta qué edad entran gratis los niños?
      english: Up to what age are children free?
      responses:
        - target: Hasta los doce.
          meaning: Up to twelve.
        - target: Solo los menores de seis.
          meaning: Only under-sixes.
    disabled-companion-pay:
      intent: ask_companion_free
      target: Tengo una discapacidad, ¿paga mi acompañante?
      english: I’m disabled. Does my companion pay?
      responses:
        - target: No, entra gratis.
          meaning: No, they get in free.
        - target: ¿Tiene algún documento que lo acredite?
          meaning: Do you have any proof?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No lo llevo encima.
              english: I don’t have it on me.
    time-when-entry-free:
      target: ¿Hay algún horario gratuito?
      english: Is there a time when entry is free?
      responses:
        - target: Los domingos por la tarde.
          meaning: On Sunday afternoons.
        - target: Sí, pero hay que reservar.
          meaning: Yes, but you have to book.
  Going in:
    must-leave-rucksack-cloakroom:
      speakerRole: staff
      target: La mochila tiene que dejarla en consigna.
      english: You must leave your rucksack in the cloakroom.
      responses:
        - target: ¿Necesito una moneda?
          meaning: Do I need a coin?
        - target: Llevo medicinas dentro.
          meaning: I have medicines in it.
    take-drinks:
      speakerRole: staff
      target: No se puede entrar con bebida.
      english: You can’t take drinks in.
      responses:
        - target: ¿Ni siquiera agua?
          meaning: Not even water?
        - target: La guardo en el bolso.
          meaning: I’ll put it in my bag.
    audio-guide:
      speakerRole: staff
      target: ¿Quiere audioguía?
      english: Would you like an audio guide?
      responses:
        - target: Sí, en inglés.
          meaning: Yes, in English.
        - target: No, gracias, voy por mi cuenta.
          meaning: No thanks, I’ll go round on my own.
    guided-tours-english:
      answerInput: time
      target: ¿Hay visitas guiadas en inglés?
      english: Are there guided tours in English?
      responses:
        - target: Una a las doce.
          meaning: One at twelve.
        - target: Hoy solo en español.
          meaning: Only in Spanish today.
    floor-plan:
      target: ¿Me da un plano de las salas?
      english: Could I have a floor plan?
      responses:
        - target: ¿En qué idioma?
          meaning: In which language?
          answers:
            - target: En inglés.
              english: In English.
            - target: En español.
              english: In Spanish.
        - target: Se descarga con este código.
          meaning: You download it with this code.
    how-long-take-see:
      answerInput: number
      target: ¿Cuánto se tarda en verlo todo?
      english: How long does it take to see everything?
      responses:
        - target: Hora y media, más o menos.
          meaning: An hour and a half or so.
        - target: Con calma, toda la mañana.
          meaning: At an easy pace, all morning.
    route-wheelchair-accessible:
      intent: ask_step_free_route
      target: ¿El recorrido es accesible en silla de ruedas?
      english: Is the route wheelchair accessible?
      responses:
        - target: Sí, hay rampas y ascensor.
          meaning: Yes, there are ramps and a lift.
        - target: Solo la planta baja.
          meaning: Only the ground floor.
    take-pushchair:
      target: ¿Se puede pasar con carrito de bebé?
      english: Can I take a pushchair in?
      responses:
        - target: Sí, use el ascensor.
          meaning: Yes, use the lift.
        - target: No, déjelo en la entrada.
          meaning: No, leave it at the entrance.
    go-out-come-back:
      target: ¿Puedo salir y volver a entrar?
      english: Can I go out and come back?
      responses:
        - target: Sí, si le sellan la entrada.
          meaning: Yes, if you get your ticket stamped.
        - target: No, vale para una sola vez.
          meaning: No, it’s valid only once.
    ask-audio-guide:
      intent: ask_audio_guide
      target: ¿Tienen audioguía en inglés?
      english: Do you have an audio guide in English?
      responses:
        - target: Sí, son cinco euros.
          meaning: Yes, it’s five euros.
        - target: Se descarga en el móvil.
          meaning: You download it to your phone.
    ask-cloakroom:
      intent: ask_cloakroom
      target: ¿Dónde está el guardarropa?
      english: Where’s the cloakroom?
      responses:
        - target: Detrás de las taquillas.
          meaning: Behind the ticket desks.
        - target: No hay; lleve la mochila delante.
          meaning: There isn’t one; wear your rucksack on your front.
    ask-borrow-wheelchair:
      intent: ask_borrow_wheelchair
      target: ¿Me pueden prestar una silla de ruedas?
      english: Can I borrow a wheelchair?
      responses:
        - target: Sí, déjeme un documento.
          meaning: Yes, leave me some ID.
        - target: Ahora están todas en uso.
          meaning: They’re all in use at the moment.
  Getting around:
    where-visit-start:
      target: ¿Por dónde empieza la visita?
      english: Where does the visit start?
      responses:
        - target: Por aquí, siga las flechas.
          meaning: This way, follow the arrows.
        - target: Arriba, y luego va bajando.
          meaning: At the top, then you work down.
    short-time-what-shouldn:
      intent: ask_museum_highlights
      target: Tengo poco tiempo, ¿qué no debo perderme?
      english: I’m short of time. What shouldn’t I miss?
      responses:
        - target: La sala principal.
          meaning: The main room.
        - target: Lo mejor está en la primera planta.
          meaning: The best is on the first floor.
    which-room-work:
      answerInput: number
      target: ¿En qué sala está esta obra?
      english: Which room is this work in?
      responses:
        - target: En la del fondo.
          meaning: In the one at the end.
        - target: Está prestada a otro museo.
          meaning: It’s on loan to another museum.
    why-room-closed:
      target: ¿Por qué está cerrada esta sala?
      english: Why is this room closed?
      responses:
        - target: Están montando una exposición.
          meaning: They’re installing an exhibition.
        - target: Falta personal; abre por la tarde.
          meaning: We’re short-staffed; it opens this afternoon.
    somewhere-sit:
      target: ¿Hay algún sitio para sentarse?
      english: Is there somewhere to sit?
      responses:
        - target: Hay bancos en el patio.
          meaning: There are benches in the courtyard.
        - target: Le dejo una silla plegable.
          meaning: I’ll lend you a folding stool.
    ask-guided-tour-time:
      intent: ask_guided_tour_time
      target: ¿A qué hora es la próxima visita guiada en inglés?
      english: When’s the next tour in English?
      responses:
        - target: A las cuatro y media.
          meaning: At half past four.
        - target: Hoy ya no hay más.
          meaning: There are no more today.
  Inside:
    take-photos:
      intent: ask_photos_allowed
      target: ¿Se pueden hacer fotos?
      english: Can I take photos?
      responses:
        - target: Sí, pero sin flash.
          meaning: Yes, but no flash.
        - target: En esta sala, no.
          meaning: Not in this room.
    what-century:
      answerInput: number
      target: ¿De qué siglo es?
      english: What century is it from?
      responses:
        - target: Del dieciséis.
          meaning: The sixteenth.
        - target: No se sabe con certeza.
          meaning: Nobody knows for certain.
    original:
      target: ¿Es el original?
      english: Is it the original?
      responses:
        - target: Sí, recién restaurado.
          meaning: Yes, newly restored.
        - target: No, es una réplica.
          meaning: No, it’s a replica.
    family-activities:
      target: ¿Tienen actividades para familias?
      english: Do you have family activities?
      responses:
        - target: Hay un juego de pistas.
          meaning: There’s a clue trail.
        - target: Solo los sábados.
          meaning: Only on Saturdays.
    look-round-during-mass:
      target: ¿Se puede visitar durante la misa?
      english: Can I look round during Mass?
      responses:
        - target: No, espere a que termine.
          meaning: No, wait until it ends.
        - target: Solo la parte de atrás, en silencio.
          meaning: Only the back, in silence.
    sketch-here:
      target: ¿Puedo dibujar aquí?
      english: May I sketch here?
      responses:
        - target: Solo con lápiz.
          meaning: Only in pencil.
        - target: Sí, sin cortar el paso.
          meaning: Yes, without blocking the way.
    stay-behind-line:
      speakerRole: staff
      target: No pase de la línea, por favor.
      english: Stay behind the line, please.
      responses:
        - target: Perdón, no la había visto.
          meaning: Sorry, I hadn’t seen it.
        - target: ¿Desde aquí está bien?
          meaning: Is it all right from here?
    hear-audio-guide:
      target: La audioguía no se oye.
      english: I can’t hear the audio guide.
      responses:
        - target: Suba el volumen aquí.
          meaning: Turn the volume up here.
        - target: Se la cambio por otra.
          meaning: I’ll swap it for another.
  Leaving:
    closing-ten-minutes:
      speakerRole: staff
      target: Vamos a cerrar en diez minutos.
      english: We’re closing in ten minutes.
      responses:
        - target: Ya salimos, gracias.
          meaning: We’re on our way out, thanks.
        - target: ¿Sigue abierta la tienda?
          meaning: Is the shop still open?
    postcard-painting:
      target: ¿Tienen una postal de este cuadro?
      english: Do you have a postcard of this painting?
      responses:
        - target: Sí, en ese expositor.
          meaning: Yes, on that stand.
        - target: No, solo en lámina.
          meaning: No, only as a print.
    sell-catalogue-english:
      target: ¿Venden el catálogo en inglés?
      english: Do you sell the catalogue in English?
      responses:
        - target: Sí, y una guía más breve.
          meaning: Yes, and a shorter guide.
        - target: Se nos ha agotado.
          meaning: We’ve sold out.
    where-return-headphones:
      target: ¿Dónde devuelvo los auriculares?
      english: Where do I return the headphones?
      responses:
        - target: En el mostrador de la salida.
          meaning: At the desk by the exit.
        - target: Se los puede quedar.
          meaning: You can keep them.
    locker-won-open:
      target: No se abre mi taquilla.
      english: My locker won’t open.
      responses:
        - target: ¿Qué número es?
          meaning: What number is it?
          answers:
            - target: La {number}.
              english: Number {number}.
              slots: {number: number=12}
            - target: Esa de ahí.
              english: That one there.
        - target: Voy a por la llave maestra.
          meaning: I’ll get the master key.
    which-way-exit:
      target: ¿Por dónde se sale?
      english: Which way is the exit?
      responses:
        - target: Por la tienda.
          meaning: Through the shop.
        - target: Por donde ha entrado.
          meaning: The way you came in.
