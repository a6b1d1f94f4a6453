note: >-
  Greet people before asking anything: “Buenos días” lasts until lunch at about two, then “Buenas tardes” until dark. These phrases use the
  polite “usted”, though many people will answer with the friendly “tú”. Spanish is understood everywhere, and a greeting in Catalan, Basque
  or Galician is warmly received where they are spoken.
sections:
  Greetings:
    hello:
      intent: say_hello
      target: Hola.
      english: Hello.
      responses:
        - target: Hola, ¿qué tal?
          meaning: Hello, how are things?
          answers:
            - target: Muy bien, gracias.
              english: Very well, thanks.
            - target: Bien, ¿y usted?
              english: Fine, and you?
        - target: Buenas, dígame.
          meaning: Hello, how can I help?
          answers:
            - target: Tengo una pregunta.
              english: I have a question.
            - target: ¿Habla inglés?
              english: Do you speak English?
    good-morning:
      intent: say_good_morning
      target: Buenos días.
      english: Good morning.
      responses:
        - target: Buenos días, ¿qué desea?
          meaning: Good morning, what would you like?
          answers:
            - target: Quería esto, por favor.
              english: I’d like this, please.
            - target: Solo estoy mirando.
              english: I’m just looking.
        - target: Hola, ahora le atiendo.
          meaning: Hello, I’ll be right with you.
    good-afternoon:
      target: Buenas tardes.
      english: Good afternoon.
      responses:
        - target: Buenas tardes, adelante.
          meaning: Good afternoon, come in.
        - target: Muy buenas.
          meaning: Hello there.
    good-evening-or-good:
      intent: say_good_evening
      target: Buenas noches.
      english: Good evening, or good night.
      responses:
        - target: Buenas noches, pase.
          meaning: Good evening, come in.
        - target: Que descanse.
          meaning: Sleep well.
    goodbye-see:
      intent: say_goodbye
      target: Adiós, hasta luego.
      english: Goodbye, see you.
      responses:
        - target: Hasta luego.
          meaning: See you.
        - target: Que vaya bien.
          meaning: All the best.
    say-good-night:
      intent: say_good_night
      target: Buenas noches, que descanse.
      english: Good night, sleep well.
      responses:
        - target: Igualmente.
          meaning: You too.
        - target: Hasta mañana.
          meaning: See you tomorrow.
    how:
      target: ¿Cómo está?
      english: How are you?
      responses:
        - target: Bien, ¿y usted?
          meaning: Fine, and you?
          answers:
            - target: Muy bien, gracias.
              english: Very well, thanks.
            - target: Un poco cansado.
              feminineForm: Un poco cansada.
              english: A bit tired.
        - target: Tirando.
          meaning: Getting by.
    pleased-meet-what-name:
      target: Mucho gusto, ¿cómo se llama?
      english: Pleased to meet you. What’s your name?
      responses:
        - target: Carmen, ¿y usted?
          meaning: Carmen, and yours?
          answers:
            - target: Me llamo {name}.
              english: My name is {name}.
              slots: {name: first_name}
            - target: Soy {name}, mucho gusto.
              english: I’m {name}, pleased to meet you.
              slots: {name: first_name}
        - target: Me llamo Luis, encantado.
          meaning: I’m Luis, pleased to meet you.
    where:
      speakerRole: staff
      target: ¿De dónde es?
      english: Where are you from?
      responses:
        - target: Soy {origin}.
          meaning: I’m {origin}.
          slots: {origin: from_country}
        - target: Soy de Estados Unidos.
          meaning: I’m from the United States.
  Courtesy:
    thank-very-much:
      intent: say_thank_you
      target: Muchas gracias.
      english: Thank you very much.
      responses:
        - target: De nada.
          meaning: You’re welcome.
        - target: A usted.
          meaning: Thank you, too.
    yes:
      intent: say_yes
      target: Sí, por favor.
      english: Yes, please.
      responses:
        - target: Aquí tiene.
          meaning: Here you are.
        - target: Vale, un momento.
          meaning: OK, one moment.
    no-thank:
      intent: say_no
      target: No, gracias.
      english: No, thank you.
      responses:
        - target: Como quiera.
          meaning: As you like.
        - target: ¿Seguro?
          meaning: Are you sure?
          answers:
            - target: Sí, seguro, gracias.
              english: Yes, I’m sure, thanks.
            - target: Bueno, vale.
              english: Oh, all right then.
    excuse-ask-something:
      intent: say_excuse_me
      target: Perdone, una pregunta.
      english: Excuse me, may I ask something?
      responses:
        - target: Sí, dígame.
          meaning: Yes, go ahead.
        - target: Lo siento, tengo prisa.
          meaning: Sorry, I’m in a hurry.
    very-sorry:
      intent: say_sorry
      target: Lo siento mucho.
      english: I’m very sorry.
      responses:
        - target: No pasa nada.
          meaning: It doesn’t matter.
        - target: No se preocupe.
          meaning: Don’t worry.
    get-past:
      intent: ask_get_past
      target: ¿Me deja pasar?
      english: May I get past?
      responses:
        - target: Sí, perdone.
          meaning: Yes, sorry.
        - target: Espere, que me aparto.
          meaning: Wait, I’ll move over.
    say-please:
      intent: say_please
      target: Por favor.
      english: Please.
      responses:
        - target: Cómo no.
          meaning: Certainly.
        - target: Ahora mismo voy.
          meaning: I’ll be right there.
    say-welcome:
      intent: say_welcome
      target: De nada.
      english: You’re welcome.
      responses:
        - target: Muy amable.
          meaning: That’s very kind.
        - target: Que tenga buen día.
          meaning: Have a good day.
    say-ok:
      intent: say_ok
      target: Vale, está bien.
      english: OK, that’s fine.
      responses:
        - target: Estupendo.
          meaning: Great.
        - target: Pues quedamos así.
          meaning: That’s settled, then.
    ask-moment:
      intent: ask_moment
      target: Un momento, por favor.
      english: One moment, please.
      responses:
        - target: Sin prisa.
          meaning: No hurry.
        - target: Vale, pero hay gente esperando.
          meaning: OK, but there are people waiting.
    ask-help:
      intent: ask_help
      target: ¿Me puede ayudar?
      english: Could you help me?
      responses:
        - target: Claro, usted dirá.
          meaning: Of course, go ahead.
        - target: Ahora no puedo, lo siento.
          meaning: I can’t right now, sorry.
  Everyday expressions:
    informal-hello:
      target: Buenas.
      english: Hi there.
      responses:
        - target: Hola, buenas.
          meaning: Hello there.
        - target: Muy buenas.
          meaning: Hello.
    enjoy-your-meal:
      target: ¡Que aproveche!
      english: Enjoy your meal!
      responses:
        - target: ¡Gracias, igualmente!
          meaning: Thanks, you too!
        - target: ¡Gracias!
          meaning: Thank you!
    all-the-best:
      target: ¡Que vaya bien!
      english: All the best!
      responses:
        - target: ¡Gracias, igualmente!
          meaning: Thanks, you too!
        - target: ¡Hasta luego!
          meaning: Goodbye!
    see-you-tomorrow:
      target: ¡Hasta mañana!
      english: See you tomorrow!
      responses:
        - target: ¡Hasta mañana!
          meaning: See you tomorrow!
        - target: Mañana no estoy. ¡Hasta pronto!
          meaning: I’m not here tomorrow. See you soon!
    have-good-trip:
      target: ¡Buen viaje!
      english: Have a good trip!
      responses:
        - target: ¡Gracias, igualmente!
          meaning: Thanks, you too!
        - target: ¡Gracias, hasta pronto!
          meaning: Thanks, see you soon!
    best-wishes:
      target: ¡Felicidades!
      english: Congratulations, or happy birthday!
      responses:
        - target: ¡Muchas gracias!
          meaning: Thank you very much!
        - target: ¡Gracias, qué amable!
          meaning: Thanks, how kind!
    no-problem:
      target: No pasa nada.
      english: No problem.
      responses:
        - target: Gracias, muy amable.
          meaning: Thanks, that’s very kind.
        - target: Perdone otra vez.
          meaning: Sorry again.
  Understanding:
    speak-english:
      intent: ask_speak_english
      target: ¿Habla inglés?
      english: Do you speak English?
      responses:
        - target: Un poco.
          meaning: A little.
        - target: No, espere, que llamo a alguien.
          meaning: No, wait, I’ll get someone.
    speak-very-little-spanish:
      intent: state_limited_language
      target: Hablo muy poco español.
      english: I speak very little Spanish.
      responses:
        - target: Se le entiende bien.
          meaning: I can understand you fine.
        - target: Le hablo despacio.
          meaning: I’ll speak slowly.
    don-understand:
      intent: say_not_understand
      target: No entiendo.
      english: I don’t understand.
      responses:
        - target: Se lo repito.
          meaning: I’ll say it again.
        - target: Venga, se lo enseño.
          meaning: Come, I’ll show you.
    slower:
      intent: ask_speak_slowly
      target: Más despacio, por favor.
      english: Slower, please.
      responses:
        - target: Perdón, hablo muy rápido.
          meaning: Sorry, I talk very fast.
        - target: ¿Así mejor?
          meaning: Is that better?
          answers:
            - target: Sí, mucho mejor.
              english: Yes, much better.
            - target: Un poco más despacio.
              english: A little slower.
    say-again:
      intent: ask_repeat
      target: ¿Puede repetirlo?
      english: Could you say that again?
      responses:
        - target: Claro, desde el principio.
          meaning: Of course, from the beginning.
        - target: Mejor se lo escribo.
          meaning: I’d better write it down.
    write-down:
      intent: ask_write_down
      target: ¿Me lo escribe, por favor?
      english: Please write it down.
      responses:
        - target: ¿Tiene un papel?
          meaning: Do you have some paper?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, escríbalo en mi móvil.
              english: No, type it on my phone.
        - target: Se lo pongo en el móvil.
          meaning: I’ll type it on your phone.
    what-mean:
      intent: ask_meaning
      target: ¿Qué significa esto?
      english: What does this mean?
      responses:
        - target: Que está cerrado.
          meaning: That it’s closed.
        - target: No sé decirlo en inglés.
          meaning: I don’t know how to say it in English.
    say-spanish:
      target: ¿Me lo puede decir en castellano?
      english: Could you say it in Spanish?
      responses:
        - target: Sí, claro, perdone.
          meaning: Yes, of course, sorry.
        - target: Es el nombre del sitio, no cambia.
          meaning: It’s the name of the place, it stays the same.
    say-not-know:
      intent: say_not_know
      target: No lo sé.
      english: I don’t know.
      responses:
        - target: No importa.
          meaning: Never mind.
        - target: Vamos a preguntar.
          meaning: Let’s ask.
    ask-speak-louder:
      intent: ask_speak_louder
      target: ¿Puede hablar más alto, por favor?
      english: Could you speak louder, please?
      responses:
        - target: Claro. ¿Me oye mejor así?
          meaning: Of course. Can you hear me better now?
          answers:
            - target: Ahora sí, gracias.
              english: Yes, now I can, thanks.
            - target: No. ¿Me lo puede escribir?
              english: No. Could you write it down for me?
        - target: Vamos allí, que hay menos ruido.
          meaning: Let’s go over there; it’s less noisy.
  Getting by:
    where-toilets:
      intent: ask_toilet
      target: ¿Dónde están los servicios?
      english: Where are the toilets?
      responses:
        - target: Al fondo a la derecha.
          meaning: At the back on the right.
        - target: Bajando la escalera.
          meaning: Down the stairs.
        - target: Son solo para clientes.
          meaning: They’re for customers only.
    how-much:
      intent: ask_price
      target: ¿Cuánto cuesta?
      english: How much is it?
      responses:
        - target: Cinco euros.
          meaning: Five euros.
        - target: Es gratis.
          meaning: It’s free.
    i-d-like-this:
      target: Quería este, por favor.
      english: I’d like this one, please.
      responses:
        - target: ¿Este de aquí?
          meaning: This one here?
          answers:
            - target: Sí, ese.
              english: Yes, that one.
            - target: No, el de al lado.
              english: No, the one next to it.
        - target: ¿Algo más?
          meaning: Anything else?
          answers:
            - target: Nada más, gracias.
              english: Nothing else, thank you.
            - target: Sí, esto también.
              english: Yes, this too.
    just-looking:
      target: Solo estoy mirando.
      english: I’m just looking.
      responses:
        - target: Mire con calma.
          meaning: Take your time.
        - target: Si necesita algo, me dice.
          meaning: Tell me if you need anything.
    lost-show-map:
      target: Me he perdido, ¿me lo señala en el mapa?
      english: I’m lost. Could you show me on the map?
      responses:
        - target: Estamos aquí.
          meaning: We’re here.
        - target: No soy de aquí, lo siento.
          meaning: I’m not from here, sorry.
    walk:
      target: ¿Se puede ir andando?
      english: Can I walk there?
      responses:
        - target: Sí, todo recto y a la izquierda.
          meaning: Yes, straight on and then left.
        - target: Está lejos, coja el autobús.
          meaning: It’s a long way, take the bus.
    cash-machine-near-here:
      target: ¿Hay un cajero por aquí?
      english: Is there a cash machine near here?
      responses:
        - target: En la plaza.
          meaning: In the square.
        - target: Cerca, no.
          meaning: Not nearby.
    take-photo:
      target: ¿Nos hace una foto?
      english: Would you take a photo of us?
      responses:
        - target: Claro, júntense un poco.
          meaning: Of course, move closer together.
        - target: ¿Dónde hay que darle?
          meaning: Where do I press?
          answers:
            - target: Aquí, en este botón.
              english: Here, on this button.
            - target: Toque la pantalla.
              english: Tap the screen.
    hard-hearing-face-when:
      target: No oigo bien, ¿puede mirarme al hablar?
      english: I’m hard of hearing. Could you face me when you speak?
      responses:
        - target: Sí, ¿me entiende ahora?
          meaning: Yes, can you follow me now?
          answers:
            - target: Sí, ahora sí.
              english: Yes, now I can.
            - target: No, mejor escríbalo.
              english: No, better write it down.
        - target: Si prefiere, lo escribo.
          meaning: I can write it if you prefer.
    ask-water-drinkable:
      intent: ask_water_drinkable
      target: ¿El agua del grifo es potable?
      english: Is the tap water safe to drink?
      responses:
        - target: Sí, se puede beber.
          meaning: Yes, you can drink it.
        - target: Aquí es mejor beber agua embotellada.
          meaning: It’s better to drink bottled water here.
  Asking a favour:
    ask-permission:
      intent: ask_permission
      target: ¿Puedo?
      english: May I?
      responses:
        - target: Sí, adelante.
          meaning: Yes, go ahead.
        - target: No, lo siento, no se puede.
          meaning: No, sorry, it isn’t allowed.
    ask-show-how:
      intent: ask_show_how
      target: ¿Me enseña cómo se hace?
      english: Could you show me how to do it?
      responses:
        - target: Claro, mire, se hace así.
          meaning: Of course, look, you do it like this.
        - target: Yo tampoco lo sé.
          meaning: I don’t know either.
    ask-call-for-me:
      intent: ask_call_for_me
      target: ¿Puede llamar usted por mí?
      english: Could you phone them for me?
      responses:
        - target: Claro, ¿tiene el número?
          meaning: Of course, do you have the number?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, ¿puede buscarlo?
              english: No, could you look it up?
        - target: Lo siento, ahora no puedo.
          meaning: Sorry, I can’t right now.
    ask-type-in-phone:
      intent: ask_type_in_phone
      target: ¿Me lo puede escribir en el móvil?
      english: Could you type it into my phone?
      responses:
        - target: Claro, deme.
          meaning: Of course, pass it here.
        - target: Prefiero escribirlo en un papel.
          meaning: I’d rather write it on paper.
    ask-help-carrying:
      intent: ask_help_carrying
      target: ¿Me ayuda a llevar esto?
      english: Could you help me carry this?
      responses:
        - target: Claro, déjeme a mí.
          meaning: Of course, let me do it.
        - target: No puedo, pero aviso a alguien.
          meaning: I can’t, but I’ll call someone.
    ask-wait-here:
      intent: ask_wait_here
      target: ¿Puedo esperar aquí?
      english: Can I wait here?
      responses:
        - target: Claro, siéntese.
          meaning: Of course, take a seat.
        - target: Lo siento, vamos a cerrar.
          meaning: Sorry, we’re closing.
    ask-toilet-key:
      intent: ask_toilet_key
      target: ¿Hace falta llave o código para el baño?
      english: Do I need a key or a code for the toilet?
      responses:
        - target: No, está abierto.
          meaning: No, it’s open.
        - target: El código está en el tique.
          meaning: The code is on the receipt.
        - target: Sí, tome la llave.
          meaning: Yes, here’s the key.
  Explaining yourself:
    state-waiting-for-someone:
      intent: state_waiting_for_someone
      target: Estoy esperando a alguien.
      english: I’m waiting for someone.
      responses:
        - target: Vale, sin problema.
          meaning: All right, no problem.
        - target: Entonces vuelvo luego.
          meaning: I’ll come back later, then.
    state-returning-shortly:
      intent: state_returning_shortly
      target: Ahora vuelvo.
      english: I’ll be right back.
      responses:
        - target: Vale, aquí le espero.
          meaning: All right, I’ll wait for you.
        - target: No tarde, por favor.
          meaning: Please be quick.
    state-in-hurry:
      intent: state_in_hurry
      target: Tengo prisa.
      english: I’m in a hurry.
      responses:
        - target: Enseguida termino.
          meaning: I’ll be quick.
        - target: Lo siento, hay que esperar.
          meaning: Sorry, there’s a wait.
    ask-more-time:
      intent: ask_more_time
      target: Necesito un poco más de tiempo.
      english: I need a little more time.
      responses:
        - target: Tómese su tiempo.
          meaning: Take your time.
        - target: Vale, pero solo unos minutos.
          meaning: All right, but only a few minutes.
    apologise-for-rule-breach:
      intent: apologise_for_rule_breach
      target: Perdone, no lo sabía.
      english: Sorry, I didn’t know.
      responses:
        - target: No pasa nada.
          meaning: It doesn’t matter.
        - target: Lo entiendo, pero son las normas.
          meaning: I understand, but those are the rules.
    need-to-sit-down:
      intent: need_to_sit_down
      target: Necesito sentarme.
      english: I need to sit down.
      responses:
        - target: Siéntese aquí, en esta silla.
          meaning: Sit here, on this chair.
        - target: ¿Quiere que llame a un médico?
          meaning: Shall I call a doctor?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, solo necesito descansar.
              english: No, I just need a rest.
  Paying:
    ask-pay-by-card:
      intent: ask_pay_by_card
      target: ¿Puedo pagar con tarjeta?
      english: Can I pay by card?
      responses:
        - target: Sí, acérquela al datáfono.
          meaning: Yes, hold it to the reader.
        - target: Lo siento, solo efectivo.
          meaning: Sorry, cash only.
    ask-pay-cash:
      intent: ask_pay_cash
      target: ¿Puedo pagar en efectivo?
      english: Can I pay in cash?
      responses:
        - target: Sí, claro.
          meaning: Yes, of course.
        - target: Sí, pero no tengo cambio.
          meaning: Yes, but I have no change.
    ask-receipt:
      intent: ask_receipt
      target: El recibo, por favor.
      english: The receipt, please.
      responses:
        - target: Ahora se lo imprimo.
          meaning: I’ll print it now.
        - target: ¿Le vale el tique o quiere factura?
          meaning: Will the till receipt do, or do you want an invoice?
          answers:
            - target: Con el tique me vale.
              english: The till receipt will do.
            - target: Factura, por favor.
              english: An invoice, please.
    ask-item-available:
      intent: ask_item_available
      target: ¿Tienen esto?
      english: Do you have this?
      responses:
        - target: Sí, ahora se lo traigo.
          meaning: Yes, I’ll get it for you.
        - target: No, lo siento, no lo tenemos.
          meaning: No, sorry, we don’t have it.
    ask-booking-needed:
      intent: ask_booking_needed
      target: ¿Hay que reservar?
      english: Do I need to book?
      responses:
        - target: Sí, es mejor reservar.
          meaning: Yes, it’s best to book.
        - target: No, no hace falta.
          meaning: No, there’s no need.
    ask-pay-later:
      intent: ask_pay_later
      target: No llevo dinero encima. ¿Puedo pagar más tarde?
      english: I have no money on me. Can I pay later?
      responses:
        - target: Vale, déjeme su nombre y su teléfono.
          meaning: All right, leave me your name and number.
        - target: Lo siento, hay que pagar ahora.
          meaning: Sorry, you have to pay now.
    ask-pay-other-currency:
      intent: ask_pay_other_currency
      target: ¿Puedo pagar en moneda extranjera?
      english: Can I pay in a foreign currency?
      responses:
        - target: No, solo aceptamos euros.
          meaning: No, we only take euros.
        - target: No, pero puede pagar con tarjeta.
          meaning: No, but you can pay by card.
  Problems:
    report-not-working:
      intent: report_not_working
      target: Esto no funciona.
      english: This isn’t working.
      responses:
        - target: Déjeme ver.
          meaning: Let me see.
        - target: Sí, lo siento, está averiado.
          meaning: Yes, I’m afraid it’s out of order.
    claim-belonging:
      intent: claim_belonging
      target: Perdone, eso es mío.
      english: Excuse me, that’s mine.
      responses:
        - target: Disculpe, aquí tiene.
          meaning: Sorry, here you are.
        - target: No, creo que es mío.
          meaning: No, I think it’s mine.
    report-accidental-damage:
      intent: report_accidental_damage
      target: Lo siento, he roto esto sin querer.
      english: I’m sorry, I broke this by accident.
      responses:
        - target: No se preocupe, son cosas que pasan.
          meaning: Don’t worry, it happens.
        - target: Lo siento, tendrá que pagarlo.
          meaning: I’m afraid you’ll have to pay for it.
    ask-manager:
      intent: ask_manager
      target: ¿Puedo hablar con el encargado?
      english: Could I speak to the manager?
      responses:
        - target: Un momento, ahora le aviso.
          meaning: One moment, I’ll call him.
        - target: Ahora no está, puede decírmelo a mí.
          meaning: The manager isn’t in; you can tell me.
    refuse-photograph:
      intent: refuse_photograph
      target: No me haga fotos, por favor.
      english: Please don’t photograph me.
      responses:
        - target: Claro, perdone.
          meaning: Of course, sorry.
        - target: Ahora mismo la borro.
          meaning: I’ll delete it right away.
  Access and family:
    state-wheelchair-user:
      intent: state_wheelchair_user
      target: Voy en silla de ruedas.
      english: I use a wheelchair.
      responses:
        - target: Le abro la otra puerta.
          meaning: I’ll open the other door for you.
        - target: ¿Necesita ayuda?
          meaning: Do you need help?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
    ask-ramp:
      intent: ask_ramp
      target: ¿Hay rampa o una entrada sin escalones?
      english: Is there a ramp or a step-free entrance?
      responses:
        - target: Sí, por el lateral.
          meaning: Yes, round the side.
        - target: No, hay dos escalones.
          meaning: No, there are two steps.
    ask-accessible-toilet:
      intent: ask_accessible_toilet
      target: ¿Hay un aseo adaptado?
      english: Is there an accessible toilet?
      responses:
        - target: Sí, en la planta baja.
          meaning: Yes, on the ground floor.
        - target: Aquí no, lo siento.
          meaning: Not here, sorry.
    state-hard-of-hearing:
      intent: state_hard_of_hearing
      target: Tengo una discapacidad auditiva. Escríbamelo, por favor.
      english: I have a hearing impairment. Please write it down.
      responses:
        - target: Claro, voy a por un papel.
          meaning: Of course, I’ll get some paper.
        - target: Se lo escribo en el móvil.
          meaning: I’ll type it on the phone.
    state-visual-impairment:
      intent: state_visual_impairment
      target: No veo bien. ¿Me lo puede leer?
      english: I can’t see well. Could you read it to me?
      responses:
        - target: Sí, se lo leo.
          meaning: Yes, I’ll read it to you.
        - target: Espere, que cojo las gafas.
          meaning: Wait, I’ll get my glasses.
    state-assistance-dog:
      intent: state_assistance_dog
      target: Es mi perro de asistencia.
      english: This is my assistance dog.
      responses:
        - target: Adelante, puede pasar con él.
          meaning: Go ahead, you can bring him in.
        - target: ¿Lleva la acreditación?
          meaning: Do you have his papers?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No la llevo encima.
              english: I don’t have them on me.
    ask-baby-changing:
      intent: ask_baby_changing
      target: ¿Dónde puedo cambiar al bebé?
      english: Where can I change my baby?
      responses:
        - target: Hay un cambiador en el baño.
          meaning: There’s a changing table in the toilet.
        - target: No tenemos cambiador, lo siento.
          meaning: We have no changing table, sorry.
    ask-breastfeeding-place:
      intent: ask_breastfeeding_place
      target: ¿Hay algún sitio donde pueda dar el pecho?
      english: Is there somewhere I can breastfeed?
      responses:
        - target: Donde usted quiera.
          meaning: Wherever you like.
        - target: En ese rincón estará más tranquila.
          meaning: It will be quieter for you in that corner.
    decline-assistance:
      intent: decline_assistance
      target: Ya puedo yo, gracias.
      english: I can manage, thank you.
      responses:
        - target: Vale, si necesita algo, aquí estoy.
          meaning: All right, I’m here if you need anything.
        - target: Claro, perdone.
          meaning: Of course, sorry.
    state-stairs-limitation:
      intent: state_stairs_limitation
      target: No puedo subir ni bajar escaleras.
      english: I can’t manage stairs.
      responses:
        - target: Hay ascensor, por aquí.
          meaning: There’s a lift, this way.
        - target: Lo siento, solo hay escaleras.
          meaning: I’m afraid there are only stairs.
    ask-speak-to-me:
      intent: ask_speak_to_me
      target: Hábleme directamente a mí, por favor.
      english: Please speak to me directly.
      responses:
        - target: Tiene razón, disculpe.
          meaning: You’re right, I’m sorry.
        - target: Claro, dígame.
          meaning: Of course, go ahead.
    ask-disabled-discount:
      intent: ask_disabled_discount
      target: ¿Hay descuento para personas con discapacidad?
      english: Is there a discount for disabled people?
      responses:
        - target: Sí, con un documento que la acredite.
          meaning: Yes, with proof of disability.
        - target: No, el precio es igual para todos.
          meaning: No, the price is the same for everyone.
