note: >-
  Report a theft at a National Police “comisaría”, or to the Guardia Civil in the countryside; Catalonia, the Basque Country and Navarre
  also have their own forces. The report is a “denuncia”, and your insurer will want a copy. Police may ask you to identify yourself, so
  carry ID, and sign nothing that you do not understand.
sections:
  At the station:
    ask-police-station:
      intent: ask_police_station
      target: ¿Dónde está la comisaría?
      english: Where’s the police station?
      responses:
        - target: Detrás del ayuntamiento.
          meaning: Behind the town hall.
        - target: Aquí solo hay cuartel de la Guardia Civil.
          meaning: There’s only a Guardia Civil post here.
    what-happened:
      speakerRole: staff
      target: ¿Qué le ha ocurrido?
      english: What has happened to you?
      responses:
        - target: Me han robado {belonging}.
          meaning: Someone has stolen {belonging}.
          slots: {belonging: belonging=phone}
        - target: He perdido {belonging}.
          meaning: I’ve lost {belonging}.
          slots: {belonging: belonging}
    report-theft:
      intent: report_theft
      target: Vengo a denunciar un robo.
      english: I’d like to report a theft.
      responses:
        - target: Espere ahí, ahora le llamamos.
          meaning: Wait there, we’ll call you.
        - target: ¿Hubo violencia o amenazas?
          meaning: Was there any violence or threat?
          answers:
            - target: Sí.
              english: Yes.
            - target: No, ni me di cuenta.
              english: No, I didn’t even notice.
    ask-interpreter:
      intent: ask_interpreter
      target: Necesito un intérprete de inglés.
      english: I need an English interpreter.
      responses:
        - target: Le ponemos con uno por teléfono.
          meaning: We’ll get you one by phone.
        - target: Tardará un rato en llegar.
          meaning: It will take a while for one to arrive.
    ask-female-officer:
      intent: ask_female_officer
      target: ¿Puedo hablar con una mujer policía?
      english: Could I speak to a female officer?
      responses:
        - target: Sí, ahora viene una compañera.
          meaning: Yes, a female colleague is coming now.
        - target: Voy a llamar para que venga una.
          meaning: I’ll call for one to come.
    report-car-break-in:
      intent: report_car_break_in
      target: Me han forzado el coche.
      english: My car has been broken into.
      responses:
        - target: ¿Se han llevado algo?
          meaning: Did they take anything?
          answers:
            - target: Sí, {belonging}.
              english: Yes, {belonging}.
              slots: {belonging: belonging=suitcase}
            - target: No, nada.
              english: No, nothing.
        - target: Deme la matrícula.
          meaning: Give me the registration number.
    report-scam:
      intent: report_scam
      target: Me han estafado.
      english: I’ve been scammed.
      responses:
        - target: ¿Cuánto dinero ha perdido?
          meaning: How much money have you lost?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: euro_amount=200}
            - target: Todavía no lo sé.
              english: I don’t know yet.
        - target: Guarde los mensajes y los recibos.
          meaning: Keep the messages and receipts.
    report-sexual-assault:
      intent: report_sexual_assault
      target: Me han agredido sexualmente.
      english: I’ve been sexually assaulted.
      responses:
        - target: Vamos a un sitio tranquilo. Aquí está a salvo.
          meaning: Let’s go somewhere quiet. You’re safe here.
        - target: Le acompañamos al hospital.
          meaning: We’ll take you to hospital.
    ask-item-handed-in:
      intent: ask_item_handed_in
      target: ¿Alguien ha entregado {possession}?
      english: Has anyone handed in {possession}?
      slots: {possession: my_belonging}
      responses:
        - target: Espere, voy a mirar.
          meaning: Wait, I’ll look.
        - target: No; pregunte en objetos perdidos.
          meaning: No; ask at lost property.
    report-lost-dog:
      intent: report_lost_dog
      target: Se me ha escapado el perro. ¿Lo ha visto?
      english: My dog has run away. Have you seen it?
      responses:
        - target: Sí, se ha ido por allí.
          meaning: Yes, it went that way.
        - target: No. ¿Tiene una foto?
          meaning: No. Do you have a photo?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, no tengo ninguna.
              english: No, I don’t have one.
    ask-security-cameras:
      intent: ask_security_cameras
      target: ¿Hay cámaras de seguridad aquí?
      english: Are there security cameras here?
      responses:
        - target: Sí, pero las imágenes tiene que pedirlas la policía.
          meaning: Yes, but the police have to request the footage.
        - target: No, aquí no hay.
          meaning: No, there are none here.
  The report:
    when-and-where:
      speakerRole: staff
      target: ¿Cuándo y dónde ha sido?
      english: When and where did it happen?
      responses:
        - target: Hace {elapsed}, {near}.
          meaning: '{elapsed} ago, {near}.'
          slots: {elapsed: elapsed_time=one_hour, near: near_place}
        - target: No lo sé exactamente.
          meaning: I don’t know exactly.
    state-incident-time:
      intent: state_incident_time
      target: '{happened}, {around}.'
      english: '{happened}, {around}.'
      slots: {happened: happened_on, around: around_time}
      responses:
        - target: ¿Hay testigos?
          meaning: Are there any witnesses?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: No lo sé.
              english: I don’t know.
        - target: Pediremos las imágenes de las cámaras.
          meaning: We’ll ask for the camera footage.
    state-incident-place:
      intent: state_incident_place
      target: Ha sido {near}.
      english: It happened {near}.
      slots: {near: near_place}
      responses:
        - target: Señálemelo en el plano.
          meaning: Point to it on the map.
        - target: Mandamos una patrulla.
          meaning: We’ll send a patrol.
    describe-item-colour:
      intent: describe_item_colour
      target: Es de color {colour}.
      english: It’s {colour}.
      slots: {colour: colour=black}
      responses:
        - target: ¿Tiene alguna foto?
          meaning: Do you have a photo?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, no tengo.
              english: No, I don’t have one.
        - target: Apúnteme también la marca.
          meaning: Write down the make for me too.
    state-bag-contents:
      intent: state_bag_contents
      target: Dentro llevaba {contents}.
      english: I had {contents} in it.
      slots: {contents: small_belonging}
      responses:
        - target: ¿Algo más?
          meaning: Anything else?
          answers:
            - target: Sí, también {contents}.
              english: Yes, {contents} too.
              slots: {contents: small_belonging=wallet}
            - target: No, nada más.
              english: No, nothing else.
        - target: Lo incluyo en la denuncia.
          meaning: I’ll include that in the report.
    state-item-value:
      intent: state_item_value
      target: Vale {amount}, más o menos.
      english: It’s worth about {amount}.
      slots: {amount: euro_amount=200}
      responses:
        - target: ¿Tiene la factura?
          meaning: Do you have the receipt?
          answers:
            - target: Se la enseño en el móvil.
              english: I’ll show you on my phone.
            - target: Aquí no.
              english: Not here.
        - target: Pongo ese valor aproximado.
          meaning: I’ll put that as the approximate value.
    describe-suspect:
      intent: describe_suspect
      target: Era un hombre de unos {age}.
      english: It was a man about {age} old.
      slots: {age: estimated_age}
      responses:
        - target: ¿Podría reconocerlo?
          meaning: Would you recognise him?
          answers:
            - target: Creo que sí.
              english: I think so.
            - target: Creo que no.
              english: I don’t think so.
        - target: ¿Cómo iba vestido?
          meaning: What was he wearing?
          answers:
            - target: Iba de {colour}.
              english: He was dressed in {colour}.
              slots: {colour: colour=black}
            - target: No me acuerdo.
              english: I don’t remember.
    state-suspect-unseen:
      intent: state_suspect_unseen
      target: No vi quién fue.
      english: I didn’t see who it was.
      responses:
        - target: Puede denunciarlo igualmente.
          meaning: You can still report it.
        - target: Así será difícil encontrarlo.
          meaning: That will make them hard to find.
    read-and-sign:
      speakerRole: staff
      target: Lea la denuncia y firme abajo.
      english: Read the report and sign at the bottom.
      responses:
        - target: ¿Me la pueden traducir antes?
          meaning: Could it be translated for me first?
        - target: Hay un dato que está mal.
          meaning: One detail is wrong.
    ask-police-report-copy:
      intent: ask_police_report_copy
      target: Necesito una copia de la denuncia para el seguro.
      english: I need a copy of the report for my insurance.
      responses:
        - target: Aquí la tiene, sellada.
          meaning: Here it is, stamped.
        - target: Se la doy en cuanto firme.
          meaning: I’ll give it to you as soon as you sign.
  Next steps:
    ask-form-help:
      intent: ask_form_help
      target: ¿Me ayuda a rellenar este formulario?
      english: Could you help me fill in this form?
      responses:
        - target: Claro, ponga aquí su nombre y apellidos.
          meaning: Of course, write your full name here.
        - target: Un momento, aviso a un compañero.
          meaning: One moment, I’ll call a colleague.
    ask-contact-if-found:
      intent: ask_contact_if_found
      target: Si aparece, avísenme, por favor.
      english: Please contact me if it’s found.
      responses:
        - target: Claro, déjeme un número de teléfono.
          meaning: Of course, leave me a phone number.
        - target: Mejor llame usted dentro de unos días.
          meaning: It’s best if you call in a few days.
    ask-passport-photos:
      intent: ask_passport_photos
      target: ¿Dónde puedo hacerme fotos de carné?
      english: Where can I get passport photos?
      responses:
        - target: Hay un fotomatón en la estación.
          meaning: There’s a booth at the station.
        - target: En la tienda de fotos, aquí cerca.
          meaning: At the photo shop nearby.
  Being stopped:
    papers-please:
      speakerRole: staff
      target: Su documentación, por favor.
      english: Your papers, please.
      responses:
        - target: Aquí tiene mi pasaporte.
          meaning: Here’s my passport.
        - target: ¿Me enseña su placa, por favor?
          meaning: Could I see your badge, please?
    ask-reason-stopped:
      intent: ask_reason_stopped
      target: ¿Por qué me han parado?
      english: Why have I been stopped?
      responses:
        - target: Es un control rutinario.
          meaning: It’s a routine check.
        - target: Iba demasiado rápido.
          meaning: You were going too fast.
    state-passport-at-hotel:
      intent: state_passport_at_hotel
      target: Tengo el pasaporte en el hotel.
      english: My passport is at the hotel.
      responses:
        - target: ¿Lleva otro documento con foto?
          meaning: Do you have other photo ID?
          answers:
            - target: Sí, el carné de conducir.
              english: Yes, my driving licence.
            - target: Solo una foto del pasaporte.
              english: Only a photo of my passport.
        - target: Tendrá que acompañarnos para identificarse.
          meaning: You’ll have to come with us to be identified.
    ask-fine-amount:
      intent: ask_fine_amount
      target: ¿De cuánto es la multa?
      english: How much is the fine?
      responses:
        - target: De cien euros; la mitad si paga pronto.
          meaning: A hundred euros; half if you pay promptly.
        - target: Esta vez es solo un aviso.
          meaning: This time it’s just a warning.
    ask-lawyer:
      intent: ask_lawyer
      target: Quiero un abogado antes de firmar nada.
      english: I want a lawyer before I sign anything.
      responses:
        - target: Avisamos a uno de oficio.
          meaning: We’ll call a duty lawyer.
        - target: Puede llamar al suyo.
          meaning: You can call your own.
