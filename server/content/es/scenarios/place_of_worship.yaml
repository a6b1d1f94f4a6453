note: >-
  Most cathedrals charge for sightseeing but not for worship, and stop visits during Mass (“misa”). Cover your shoulders, take off your hat
  in a church and speak quietly. Many historic mosques and synagogues are now churches or museums; in a working mosque, take off your shoes,
  and contact a working synagogue before you go.
sections:
  Going in:
    visit-or-mass:
      speakerRole: staff
      target: ¿Viene a misa o de visita?
      english: Are you here for Mass or to visit?
      responses:
        - target: A misa.
          meaning: For Mass.
        - target: De visita.
          meaning: To visit.
    ask-visitors-welcome:
      intent: ask_visitors_welcome
      target: ¿Se puede entrar a visitar?
      english: May visitors go in?
      responses:
        - target: Sí, pase, pero en silencio.
          meaning: Yes, go in, but quietly.
        - target: Ahora no, hay una celebración.
          meaning: Not now, there’s a service on.
    ask-visiting-hours:
      intent: ask_visiting_hours
      target: ¿Cuál es el horario de visitas?
      english: When is it open to visitors?
      responses:
        - target: De diez a seis.
          meaning: From ten to six.
        - target: Solo abre media hora antes del culto.
          meaning: It only opens half an hour before services.
    ask-worship-entry-fee:
      intent: ask_worship_entry_fee
      target: ¿Hay que pagar para entrar?
      english: Is there an entrance fee?
      responses:
        - target: La visita son ocho euros.
          meaning: A visit is eight euros.
        - target: No, solo la voluntad.
          meaning: No, just what you care to give.
    ask-worship-step-free:
      intent: ask_worship_step_free
      target: ¿Hay acceso para sillas de ruedas?
      english: Is there a way in for wheelchairs?
      responses:
        - target: Sí, por la puerta lateral.
          meaning: Yes, through the side door.
        - target: No, todas las entradas tienen escalones.
          meaning: No, all the entrances have steps.
  Dress:
    take-off-cap:
      speakerRole: staff
      target: Quítese la gorra, por favor.
      english: Take your cap off, please.
      responses:
        - target: Perdone, ahora mismo.
          meaning: Sorry, right away.
        - target: La llevo por motivos médicos.
          meaning: I wear it for medical reasons.
    ask-dress-suitable:
      intent: ask_dress_suitable
      target: ¿Puedo entrar con esta ropa?
      english: Am I dressed suitably?
      responses:
        - target: Sí, así va bien.
          meaning: Yes, you’re fine like that.
        - target: Tiene que cubrirse los hombros.
          meaning: You need to cover your shoulders.
    ask-cover-head:
      intent: ask_cover_head
      target: ¿Tengo que cubrirme la cabeza?
      english: Should I cover my head?
      responses:
        - target: No, no hace falta.
          meaning: No, there’s no need.
        - target: Sí, en la sala de oración.
          meaning: Yes, in the prayer hall.
    ask-borrow-scarf:
      intent: ask_borrow_scarf
      target: ¿Me prestan algo para cubrirme?
      english: Can I borrow something to cover up?
      responses:
        - target: Sí, coja un pañuelo.
          meaning: Yes, take a scarf.
        - target: No tenemos; los venden fuera.
          meaning: We have none; they sell them outside.
    ask-remove-shoes:
      intent: ask_remove_shoes
      target: ¿Hay que quitarse los zapatos?
      english: Should I take off my shoes?
      responses:
        - target: No, aquí no.
          meaning: No, not here.
        - target: Sí, déjelos en la entrada.
          meaning: Yes, leave them at the entrance.
  Looking round:
    ask-photos-inside:
      intent: ask_photos_inside
      target: ¿Se permite hacer fotos dentro?
      english: Are photos allowed inside?
      responses:
        - target: Sí, sin flash ni trípode.
          meaning: Yes, with no flash or tripod.
        - target: Durante el culto, no.
          meaning: Not during services.
    ask-area-open:
      intent: ask_area_open
      target: ¿Se puede pasar a esta parte?
      english: May I go into this part?
      responses:
        - target: Sí, entra en la visita.
          meaning: Yes, it’s part of the visit.
        - target: No, está reservada para la oración.
          meaning: No, it’s reserved for prayer.
    ask-cloister-tower:
      target: ¿Se pueden visitar el claustro y la torre?
      english: Can I visit the cloister and the tower?
      responses:
        - target: El claustro sí; la torre, con guía.
          meaning: The cloister, yes; the tower, with a guide.
        - target: Ahora están en obras.
          meaning: They’re being restored at the moment.
    ask-building-age:
      intent: ask_building_age
      target: ¿Cuántos años tiene este edificio?
      english: How old is this building?
      responses:
        - target: Unos quinientos.
          meaning: About five hundred years.
        - target: Tiene partes de varias épocas.
          meaning: It has parts from several periods.
    service-starting:
      speakerRole: staff
      target: Va a empezar la misa; se suspende la visita.
      english: Mass is about to start; visiting is suspended.
      responses:
        - target: ¿Cuándo puedo volver?
          meaning: When can I come back?
        - target: ¿Puedo quedarme a la misa?
          meaning: May I stay for Mass?
    ask-donation:
      intent: ask_donation
      target: ¿Dónde puedo dejar un donativo?
      english: Where can I leave a donation?
      responses:
        - target: En la caja de la entrada.
          meaning: In the box at the entrance.
        - target: Aquí, también con tarjeta.
          meaning: Here, by card too.
  Worship:
    ask-service-time:
      intent: ask_service_time
      target: ¿A qué hora es el próximo oficio religioso?
      english: What time is the next service?
      responses:
        - target: A las ocho de la tarde.
          meaning: At eight in the evening.
        - target: Hoy ya no hay; mañana a las nueve.
          meaning: There are no more today; tomorrow at nine.
    ask-sunday-mass:
      answerInput: time
      target: ¿A qué hora es la misa del domingo?
      english: What time is Sunday Mass?
      responses:
        - target: A las doce.
          meaning: At twelve.
        - target: Hay varias; mire el tablón.
          meaning: There are several; look at the noticeboard.
    ask-friday-prayer:
      answerInput: time
      target: ¿A qué hora es el rezo del viernes en la mezquita?
      english: What time are Friday prayers at the mosque?
      responses:
        - target: A las dos y media.
          meaning: At half past two.
        - target: Cambia según la época del año.
          meaning: It changes with the time of year.
    ask-shabbat-service:
      target: ¿Hay que avisar para venir a la sinagoga en sabbat?
      english: Do I need to give notice to come to the synagogue on Shabbat?
      responses:
        - target: Sí, escriba antes y traiga el pasaporte.
          meaning: Yes, write beforehand and bring your passport.
        - target: Esta ya no tiene culto; es un museo.
          meaning: This one no longer holds services; it’s a museum.
    ask-attend-service:
      intent: ask_attend_service
      target: ¿Puedo asistir a la celebración?
      english: May I attend the service?
      responses:
        - target: Por supuesto, siéntese donde quiera.
          meaning: Of course, sit wherever you like.
        - target: Hoy es una ceremonia privada.
          meaning: Today it’s a private ceremony.
    ask-english-service:
      intent: ask_english_service
      target: ¿Hay alguna celebración en inglés?
      english: Is there a service in English?
      responses:
        - target: Sí, una a la semana.
          meaning: Yes, one a week.
        - target: No, aquí no.
          meaning: No, not here.
    ask-place-to-pray:
      intent: ask_place_to_pray
      target: ¿Dónde puedo rezar?
      english: Where can I pray?
      responses:
        - target: Al fondo hay un espacio reservado.
          meaning: There’s a space set aside at the back.
        - target: Donde quiera, nadie le molestará.
          meaning: Wherever you like, nobody will disturb you.
    ask-light-candle:
      intent: ask_light_candle
      target: ¿Puedo encender una vela?
      english: May I light a candle?
      responses:
        - target: Sí, están junto a la imagen.
          meaning: Yes, they’re by the statue.
        - target: Son eléctricas; funcionan con monedas.
          meaning: They’re electric; they work with coins.
