note: >-
  Greet the attendant and have your ticket ready, with ID if it is in your name or reduced.
  Many museums close on Mondays and have free periods, while the famous monuments sell timed
  tickets well ahead. In churches, cover your shoulders and keep clear of services.
sections:
  Tickets:
    two-tickets:
      target: Dos entradas, por favor.
      english: Two tickets, please.
      responses:
        - target: ¿Generales o reducidas?
          meaning: Full price or reduced?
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
    student-discount:
      target: ¿Hay descuento para estudiantes?
      english: Is there a student discount?
      responses:
        - target: Sí, con el carné.
          meaning: Yes, with your card.
        - target: Solo hasta los veinticinco años.
          meaning: Only up to age twenty-five.
    pensioners-pay-less:
      target: ¿Los jubilados pagan menos?
      english: Do pensioners pay less?
      responses:
        - target: La mitad, desde los sesenta y cinco.
          meaning: Half, from sixty-five.
        - target: Solo los de la Unión Europea.
          meaning: Only those from the EU.
    up-what-age-children:
      target: ¿Hasta qué edad entran gratis los niños?
      english: Up to what age are children free?
      responses:
        - target: Hasta los doce.
          meaning: Up to twelve.
        - target: Solo los menores de seis.
          meaning: Only under-sixes.
    disabled-companion-pay:
      target: Tengo una discapacidad, ¿paga mi acompañante?
      english: I’m disabled. Does my companion pay?
      responses:
        - target: No, entra gratis.
          meaning: No, they get in free.
        - target: ¿Tiene algún documento que lo acredite?
          meaning: Do you have any proof?
    time-when-entry-free:
      target: ¿Hay algún horario gratuito?
      english: Is there a time when entry is free?
      responses:
        - target: Los domingos por la tarde.
          meaning: On Sunday afternoons.
        - target: Sí, pero hay que reservar.
          meaning: Yes, but you have to book.
    which-country:
      speakerRole: staff
      target: ¿De qué país viene?
      english: Which country are you from?
      responses:
        - target: Del Reino Unido.
          meaning: From the United Kingdom.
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
      target: ¿A qué hora es el último acceso?
      english: When is last entry?
      responses:
        - target: Una hora antes del cierre.
          meaning: An hour before closing.
        - target: Ya no se puede entrar.
          meaning: It’s too late to go in.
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
        - target: Se descarga con este código.
          meaning: You download it with this code.
    how-long-take-see:
      target: ¿Cuánto se tarda en verlo todo?
      english: How long does it take to see everything?
      responses:
        - target: Hora y media, más o menos.
          meaning: An hour and a half or so.
        - target: Con calma, toda la mañana.
          meaning: At an easy pace, all morning.
    route-wheelchair-accessible:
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
  Inside:
    where-visit-start:
      target: ¿Por dónde empieza la visita?
      english: Where does the visit start?
      responses:
        - target: Por aquí, siga las flechas.
          meaning: This way, follow the arrows.
        - target: Arriba, y luego va bajando.
          meaning: At the top, then you work down.
    take-photos:
      target: ¿Se pueden hacer fotos?
      english: Can I take photos?
      responses:
        - target: Sí, pero sin flash.
          meaning: Yes, but no flash.
        - target: En esta sala, no.
          meaning: Not in this room.
    short-time-what-shouldn:
      target: Tengo poco tiempo, ¿qué no debo perderme?
      english: I’m short of time. What shouldn’t I miss?
      responses:
        - target: La sala principal.
          meaning: The main room.
        - target: Lo mejor está en la primera planta.
          meaning: The best is on the first floor.
    which-room-work:
      target: ¿En qué sala está esta obra?
      english: Which room is this work in?
      responses:
        - target: En la del fondo.
          meaning: In the one at the end.
        - target: Está prestada a otro museo.
          meaning: It’s on loan to another museum.
    what-century:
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
