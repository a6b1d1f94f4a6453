note: >-
  Squares and most parks are free, though parks may close at night or in strong wind and extreme heat. In summer, walk early and carry
  water; drink from a fountain only if it is marked “agua potable”. Lighting fires in the countryside is widely banned, and some popular
  trails need a permit.
sections:
  Parks and squares:
    ask-free-entry:
      intent: ask_free_entry
      target: ¿La entrada es gratuita?
      english: Is it free to go in?
      responses:
        - target: Sí, es de acceso libre.
          meaning: Yes, it’s open to all.
        - target: No, la taquilla está allí.
          meaning: No, the ticket office is over there.
    ask-gates-close:
      answerInput: time
      target: ¿A qué hora cierran las puertas?
      english: What time do the gates close?
      responses:
        - target: A las diez.
          meaning: At ten.
        - target: No se cierra nunca.
          meaning: It never closes.
    ask-monument:
      intent: ask_monument
      target: ¿Qué monumento es este?
      english: What is this monument?
      responses:
        - target: Lo explica ese panel.
          meaning: That board explains it.
        - target: Pues no sabría decirle.
          meaning: I really couldn’t tell you.
    ask-picnic:
      intent: ask_picnic
      target: ¿Podemos hacer un pícnic aquí?
      english: Can we have a picnic here?
      responses:
        - target: Sí, pero recojan la basura.
          meaning: Yes, but take your rubbish.
        - target: Solo en el merendero.
          meaning: Only in the picnic area.
    keep-off-grass:
      speakerRole: staff
      target: No se puede pisar el césped.
      english: You can’t walk on the grass.
      responses:
        - target: Perdón, no lo sabía.
          meaning: Sorry, I didn’t know.
        - target: ¿Dónde podemos sentarnos?
          meaning: Where can we sit?
    ask-dogs-allowed:
      intent: ask_dogs_allowed
      target: ¿Se admiten perros?
      english: Are dogs allowed?
      responses:
        - target: Sí, con correa.
          meaning: Yes, on a lead.
        - target: No, solo los de asistencia.
          meaning: No, only assistance dogs.
    ask-playground:
      intent: ask_playground
      target: ¿Hay un parque infantil?
      english: Is there a playground?
      responses:
        - target: Sí, detrás de esos árboles.
          meaning: Yes, behind those trees.
        - target: Aquí no; hay uno en la plaza.
          meaning: Not here; there’s one in the square.
    ask-shade-seat:
      intent: ask_shade_seat
      target: ¿Hay algún sitio para sentarse a la sombra?
      english: Is there somewhere to sit in the shade?
      responses:
        - target: Hay bancos más adelante.
          meaning: There are benches further on.
        - target: Solo en la terraza del bar.
          meaning: Only on the bar’s terrace.
    ask-refill-water:
      intent: ask_refill_water
      target: ¿Dónde puedo llenar la botella?
      english: Where can I fill my bottle?
      responses:
        - target: En esa fuente; es potable.
          meaning: At that fountain; it’s drinking water.
        - target: De esa fuente no beba; pida en el bar.
          meaning: Don’t drink from that fountain; ask at the bar.
  Views:
    ask-best-view:
      intent: ask_best_view
      target: ¿Desde dónde hay mejores vistas?
      english: Where’s the best view?
      responses:
        - target: Desde el mirador de arriba.
          meaning: From the viewpoint at the top.
        - target: Desde el otro lado.
          meaning: From the other side.
    ask-take-our-photo:
      intent: ask_take_our_photo
      target: ¿Nos puede sacar una foto?
      english: Could you take a photo of us?
      responses:
        - target: Claro. ¡Digan patata!
          meaning: Of course. Say cheese!
        - target: ¿En vertical o en horizontal?
          meaning: Portrait or landscape?
          answers:
            - target: En vertical.
              english: Portrait.
            - target: En horizontal.
              english: Landscape.
    ask-sunset-time:
      intent: ask_sunset_time
      target: ¿A qué hora se pone el sol?
      english: What time is sunset?
      responses:
        - target: Sobre las nueve.
          meaning: Around nine.
        - target: Dentro de media hora.
          meaning: In half an hour.
    ask-drone:
      intent: ask_drone
      target: ¿Puedo volar un dron aquí?
      english: May I fly a drone here?
      responses:
        - target: No, está prohibido.
          meaning: No, it’s forbidden.
        - target: Solo con autorización.
          meaning: Only with a permit.
  Trails:
    have-permit:
      speakerRole: staff
      target: ¿Tiene permiso para esta ruta?
      english: Do you have a permit for this trail?
      responses:
        - target: Sí, lo llevo en el móvil.
          meaning: Yes, it’s on my phone.
        - target: No, ¿dónde se pide?
          meaning: No, where do I get one?
    closed-fire-risk:
      speakerRole: staff
      target: El sendero está cerrado por riesgo de incendio.
      english: The path is closed because of the fire risk.
      responses:
        - target: ¿Hay otra ruta abierta?
          meaning: Is another route open?
        - target: De acuerdo, nos volvemos.
          meaning: All right, we’ll turn back.
    ask-trail-start:
      intent: ask_trail_start
      target: ¿Dónde empieza el sendero?
      english: Where does the path start?
      responses:
        - target: Junto al aparcamiento.
          meaning: By the car park.
        - target: Ahí, donde las marcas amarillas y blancas.
          meaning: There, by the yellow and white marks.
    ask-trail-difficulty:
      intent: ask_trail_difficulty
      target: ¿Es una ruta difícil?
      english: Is it a difficult walk?
      responses:
        - target: No, es bastante fácil.
          meaning: No, it’s fairly easy.
        - target: Sí, hace falta buen calzado.
          meaning: Yes, you need good footwear.
    ask-trail-length:
      intent: ask_trail_length
      target: ¿Cuánto dura la ruta?
      english: How long is the walk?
      responses:
        - target: Dos horas, ida y vuelta.
          meaning: Two hours, there and back.
        - target: Unos cuarenta minutos.
          meaning: About forty minutes.
    ask-path-accessible:
      intent: ask_path_accessible
      target: ¿Se puede ir con silla de ruedas o con carrito?
      english: Is the path suitable for a wheelchair or a pushchair?
      responses:
        - target: Sí, está todo pavimentado.
          meaning: Yes, it’s all paved.
        - target: No, hay piedras y escalones.
          meaning: No, there are stones and steps.
    need-rescue-outdoors:
      intent: need_rescue_outdoors
      target: Estamos atrapados y necesitamos que nos rescaten.
      english: We’re stuck and need rescuing.
      responses:
        - target: No se muevan; mándeme su ubicación.
          meaning: Stay put; send me your location.
        - target: ¿Hay algún herido?
          meaning: Is anyone hurt?
          answers:
            - target: Sí, hay una persona herida.
              english: Yes, one person is hurt.
            - target: No, estamos bien.
              english: No, we’re all right.
    ask-easy-route:
      intent: ask_easy_route
      target: ¿Qué rutas son fáciles?
      english: Which routes are easy?
      responses:
        - target: Estas de aquí, se las señalo en el mapa.
          meaning: These ones; I’ll show you on the map.
        - target: Aquí todas son bastante exigentes.
          meaning: They’re all quite demanding here.
    ask-restrain-dog:
      intent: ask_restrain_dog
      target: Sujete al perro, por favor.
      english: Please hold on to your dog.
      responses:
        - target: Claro, ahora le pongo la correa.
          meaning: Of course, I’ll put him on the lead.
        - target: No es mi perro.
          meaning: It isn’t my dog.
  By the water:
    ask-safe-to-swim:
      intent: ask_safe_to_swim
      target: ¿Es seguro bañarse aquí?
      english: Is it safe to swim here?
      responses:
        - target: Sí, en la zona señalizada.
          meaning: Yes, in the marked area.
        - target: No, hay mucha corriente.
          meaning: No, there’s a strong current.
    hire-sun-loungers:
      intent: hire_sun_loungers
      target: '{loungers} y una sombrilla, por favor.'
      english: '{loungers} and a parasol, please.'
      slots: {loungers: lounger_count}
      responses:
        - target: Son seis euros cada cosa.
          meaning: They’re six euros each.
        - target: Ya está todo ocupado.
          meaning: Everything is taken.
    ask-lifeguard:
      intent: ask_lifeguard
      target: ¿Hay socorrista aquí?
      english: Is there a lifeguard here?
      responses:
        - target: Sí, está allí, en la torre.
          meaning: Yes, over there on the tower.
        - target: No, aquí no hay vigilancia.
          meaning: No, nobody is on watch here.
  Sports:
    ask-equipment-hire:
      intent: ask_equipment_hire
      target: ¿Puedo alquilar el material aquí?
      english: Can I hire the equipment here?
      responses:
        - target: Sí, por horas o por días.
          meaning: Yes, by the hour or by the day.
        - target: No, se alquila en el pueblo.
          meaning: No, the hire shop is in the village.
    ask-beginner-suitable:
      intent: ask_beginner_suitable
      target: ¿Es apto para principiantes?
      english: Is it suitable for beginners?
      responses:
        - target: Sí, es fácil.
          meaning: Yes, it’s easy.
        - target: No, hace falta experiencia.
          meaning: No, you need experience.
    ask-lesson-in-english:
      intent: ask_lesson_in_english
      target: ¿Puedo reservar una clase en inglés?
      english: Can I book a lesson in English?
      responses:
        - target: Sí, ¿para cuándo?
          meaning: Yes, for when?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day=tomorrow}
            - target: Lo antes posible.
              english: As soon as possible.
        - target: Lo siento, solo en español.
          meaning: Sorry, only in Spanish.
    ask-bigger-boots:
      intent: ask_bigger_boots
      target: Estas botas me aprietan demasiado.
      english: These boots are too tight.
      responses:
        - target: Pruebe con un número más.
          meaning: Try the next size up.
        - target: Se las aflojo un poco.
          meaning: I’ll loosen them a little for you.
    ask-borrow-bike-pump:
      intent: ask_borrow_bike_pump
      target: Llevo una rueda de la bici pinchada. ¿Tiene una bomba de aire?
      english: My bike has a flat tyre. Do you have a pump?
      responses:
        - target: Sí, aquí tiene.
          meaning: Yes, here you are.
        - target: No, pruebe en la gasolinera.
          meaning: No, try the petrol station.
