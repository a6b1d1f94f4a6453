note: >-
  People move quickly to the friendly “tú”, and the polite “usted” of these phrases is never wrong from a visitor. Friends greet with two
  kisses, though two men usually shake hands. Food, football and someone’s home town are easy subjects; regional politics is not.
sections:
  Meeting:
    ask-how-are-you:
      intent: ask_how_are_you
      target: ¿Qué tal está?
      english: How are you?
      responses:
        - target: Muy bien, gracias.
          meaning: Very well, thanks.
        - target: No me puedo quejar.
          meaning: I can’t complain.
    say-fine-thanks:
      intent: say_fine_thanks
      target: Bien, gracias. ¿Y usted?
      english: Fine, thanks. And you?
      responses:
        - target: Bien también.
          meaning: Fine too.
        - target: Aquí, trabajando.
          meaning: Oh, you know, working.
    introduce-self:
      intent: introduce_self
      target: Me llamo {name}.
      english: My name is {name}.
      slots: {name: first_name}
      responses:
        - target: Yo soy Marta, encantada.
          meaning: I’m Marta, pleased to meet you.
        - target: ¿Cómo se escribe?
          meaning: How do you spell it?
          answers:
            - target: Se lo escribo.
              english: I’ll write it down for you.
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
    ask-name:
      intent: ask_name
      target: ¿Cómo se llama usted?
      english: What’s your name?
      responses:
        - target: Javier, pero me llaman Javi.
          meaning: Javier, but people call me Javi.
        - target: Elena.
          meaning: Elena.
    say-pleased-to-meet:
      intent: say_pleased_to_meet
      target: Encantado.
      feminineForm: Encantada.
      english: Nice to meet you.
      responses:
        - target: Igualmente.
          meaning: Likewise.
        - target: Un placer.
          meaning: A pleasure.
    ask-informal-address:
      target: ¿Nos tuteamos?
      english: Shall we use the informal “tú”?
      responses:
        - target: Claro, mucho mejor.
          meaning: Of course, much better.
        - target: Sí, que me haces sentir mayor.
          meaning: Yes, you’re making me feel old.
    introduce-partner:
      intent: introduce_partner
      target: Le presento a mi pareja.
      english: This is my partner.
      responses:
        - target: Mucho gusto.
          meaning: Pleased to meet you.
        - target: Bienvenidos.
          meaning: Welcome to you both.
    state-meeting-appointment:
      intent: state_meeting_appointment
      target: Tengo cita con esta persona.
      english: I have an appointment with this person.
      responses:
        - target: Siéntese, ahora le aviso.
          meaning: Take a seat; I’ll let them know.
        - target: Todavía no está, llega enseguida.
          meaning: They’re not in yet; they’ll be here shortly.
    ask-join:
      intent: ask_join
      target: ¿Puedo unirme?
      english: May I join you?
      responses:
        - target: ¡Claro que sí!
          meaning: Of course!
        - target: Lo sentimos, ya nos vamos.
          meaning: Sorry, we’re just leaving.
  About you:
    state-origin:
      intent: state_origin
      target: Soy {origin}.
      english: I’m {origin}.
      slots: {origin: from_country}
      responses:
        - target: Tengo muchas ganas de ir.
          meaning: I’d really like to go there.
        - target: ¿De qué parte?
          meaning: Which part?
          answers:
            - target: De la capital.
              english: The capital.
            - target: Del norte.
              english: The north.
            - target: Del sur.
              english: The south.
    ask-origin:
      intent: ask_origin
      target: ¿De dónde es usted?
      english: Where are you from?
      responses:
        - target: De aquí de toda la vida.
          meaning: I’ve lived here all my life.
        - target: De un pueblo de Extremadura.
          meaning: From a village in Extremadura.
    state-age:
      intent: state_age
      target: Tengo {age}.
      english: I’m {age} old.
      slots: {age: age}
      responses:
        - target: Pues no los aparenta.
          meaning: Well, you don’t look it.
        - target: Casi como yo.
          meaning: Almost the same as me.
    ask-occupation:
      intent: ask_occupation
      target: ¿A qué se dedica?
      english: What do you do for a living?
      responses:
        - target: Soy profesora, ¿y usted?
          meaning: I’m a teacher. And you?
          answers:
            - target: Trabajo en una oficina.
              english: I work in an office.
            - target: Soy estudiante.
              english: I’m a student.
            - target: Estoy jubilado.
              feminineForm: Estoy jubilada.
              english: I’m retired.
        - target: Ya estoy jubilado.
          meaning: I’m retired now.
    have-children:
      speakerRole: staff
      target: ¿Tiene hijos?
      english: Do you have children?
      responses:
        - target: Sí, tengo {party}.
          meaning: Yes, I have {party}.
          slots: {party: own_child_count}
        - target: No, no tengo.
          meaning: No, I don’t.
  The trip:
    here-on-holiday:
      speakerRole: staff
      target: ¿Está de vacaciones?
      english: Are you on holiday?
      responses:
        - target: Sí, me quedo {duration}.
          meaning: Yes, I’m staying {duration}.
          slots: {duration: duration}
        - target: No, he venido por trabajo.
          meaning: No, I’m here for work.
    state-first-visit:
      intent: state_first_visit
      target: Es la primera vez que vengo.
      english: It’s my first time here.
      responses:
        - target: Ya verá como repite.
          meaning: You’ll be back, you’ll see.
        - target: ¿Y qué le parece?
          meaning: And what do you think?
          answers:
            - target: Me está encantando.
              english: I’m loving it.
            - target: Acabo de llegar.
              english: I’ve only just arrived.
    state-with-family:
      intent: state_with_family
      target: He venido con mi familia.
      english: I’m here with my family.
      responses:
        - target: ¡Qué bien! Que lo disfruten.
          meaning: How nice! Enjoy yourselves.
        - target: Es buen sitio para venir en familia.
          meaning: It’s a good place to bring the family.
    praise-place:
      intent: praise_place
      target: Me encanta este sitio.
      english: I love it here.
      responses:
        - target: Aquí se vive muy bien.
          meaning: Life is good here.
        - target: Pues tendría que verlo en fiestas.
          meaning: You should see it during the fiestas.
    remark-weather:
      intent: remark_weather
      target: ¡Qué buen tiempo hace!
      english: What lovely weather!
      responses:
        - target: Han tenido suerte.
          meaning: You’ve been lucky.
        - target: Espere a agosto y verá.
          meaning: Just wait until August.
  Making plans:
    fancy-a-drink:
      speakerRole: staff
      target: ¿Le apetece tomar algo?
      english: Do you fancy a drink?
      responses:
        - target: Sí, vamos.
          meaning: Yes, let’s go.
        - target: Hoy no puedo, gracias.
          meaning: I can’t today, thanks.
    accept-invitation:
      intent: accept_invitation
      target: ¡Con mucho gusto!
      english: I’d love to!
      responses:
        - target: Pues vamos, invito yo.
          meaning: Let’s go then, it’s on me.
        - target: ¡Genial!
          meaning: Great!
    decline-interest:
      intent: decline_interest
      target: No me interesa, gracias.
      english: I’m not interested, thank you.
      responses:
        - target: Vale, perdone.
          meaning: OK, sorry.
        - target: Sin problema.
          meaning: No problem.
    suggest-meeting:
      intent: suggest_meeting
      target: ¿Quedamos {day} {time}?
      english: Shall we meet {day} {time}?
      slots: {day: on_day, time: at_time=19:00}
      responses:
        - target: Vale, ¿dónde?
          meaning: OK, where?
          answers:
            - target: Aquí mismo.
              english: Right here.
            - target: '{near}.'
              english: '{near}.'
              slots: {near: near_place=cathedral}
        - target: A esa hora no puedo.
          meaning: I can’t make that time.
    ask-keep-in-touch:
      intent: ask_keep_in_touch
      target: ¿Seguimos en contacto?
      english: Shall we keep in touch?
      responses:
        - target: Claro, apunte mi número.
          meaning: Of course, take my number.
        - target: Ya nos veremos por aquí.
          meaning: I’ll see you around.
    say-happy-birthday:
      intent: say_happy_birthday
      target: ¡Feliz cumpleaños!
      english: Happy birthday!
      responses:
        - target: ¡Muchas gracias!
          meaning: Thank you very much!
        - target: ¡Uno más!
          meaning: Another year older!
    wish-good-day:
      intent: wish_good_day
      target: ¡Que tenga un buen día!
      english: Have a nice day!
      responses:
        - target: Igualmente.
          meaning: You too.
        - target: Gracias, y buen viaje.
          meaning: Thanks, and have a good trip.
    offer-to-pay:
      intent: offer_to_pay
      target: Invito yo.
      english: It’s on me.
      responses:
        - target: Gracias, la próxima me toca a mí.
          meaning: Thanks, next time it’s my turn.
        - target: No, no, pagamos a medias.
          meaning: No, no, let’s go halves.
    ask-reschedule:
      intent: ask_reschedule
      target: ¿Podemos quedar en otro momento?
      english: Could we meet at another time?
      responses:
        - target: Claro, ¿le viene bien mañana?
          meaning: Of course, is tomorrow all right?
          answers:
            - target: Sí, perfecto.
              english: Yes, perfect.
            - target: Mejor otro día.
              english: Another day would be better.
        - target: Lo siento, solo puedo a esa hora.
          meaning: I’m afraid I can only make that time.
