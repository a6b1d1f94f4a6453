note: >-
  For anything that is not an emergency, go to a “centro de salud”; a hospital’s emergency department is “Urgencias”. Bring your passport
  and your European or UK health card if you have one: it covers necessary state care, but not private clinics, to which hotels may send
  you. Most dental care is private. Sample replies are not medical advice.
sections:
  Reception:
    card-and-passport:
      speakerRole: staff
      target: La tarjeta sanitaria y el pasaporte, por favor.
      english: Your health card and passport, please.
      responses:
        - target: Aquí los tiene.
          meaning: Here they are.
        - target: No tengo tarjeta; tengo un seguro de viaje.
          meaning: I have no card; I have travel insurance.
    book-doctor-appointment:
      intent: book_doctor_appointment
      target: Quería una cita lo antes posible.
      english: I’d like an appointment as soon as possible.
      responses:
        - target: Hay un hueco a las doce y media.
          meaning: There’s a slot at half past twelve.
        - target: ¿Es urgente?
          meaning: Is it urgent?
          answers:
            - target: Sí, no puede esperar.
              english: Yes, it can’t wait.
            - target: No, puede ser mañana.
              english: No, tomorrow will do.
    state-urgent-case:
      intent: state_urgent_case
      target: Es urgente.
      english: It’s urgent.
      responses:
        - target: Pase directamente.
          meaning: Go straight through.
        - target: Entonces vaya a urgencias del hospital.
          meaning: Then go to the hospital’s emergency department.
    ask-english-speaking-doctor:
      intent: ask_english_speaking_doctor
      target: ¿Hay algún médico que hable inglés?
      english: Is there a doctor who speaks English?
      responses:
        - target: Sí, pero tendrá que esperar un poco.
          meaning: Yes, but you’ll have to wait a little.
        - target: No, pero podemos llamar a un intérprete.
          meaning: No, but we can phone an interpreter.
    ask-female-doctor:
      intent: ask_female_doctor
      target: ¿Me puede atender una doctora?
      english: Could I see a female doctor?
      responses:
        - target: Sí, ahora la aviso.
          meaning: Yes, I’ll let her know.
        - target: Hoy no hay, pero puede entrar una enfermera.
          meaning: There isn’t one today, but a female nurse can come in.
    ask-doctor-visit:
      intent: ask_doctor_visit
      target: ¿Puede venir un médico a mi hotel?
      english: Can a doctor come to my hotel?
      responses:
        - target: Sí, dígame la dirección.
          meaning: Yes, tell me the address.
        - target: No, tiene que venir usted.
          meaning: No, you have to come in.
    present-health-insurance:
      intent: present_health_insurance
      target: Aquí tiene los datos de mi seguro médico.
      english: Here are my health insurance details.
      responses:
        - target: Gracias, hago una copia.
          meaning: Thank you, I’ll make a copy.
        - target: Tendrá que pagar ahora y reclamarlo después.
          meaning: You’ll have to pay now and claim it back later.
    ask-public-health-card:
      target: ¿Es un centro público? ¿Aceptan esta tarjeta sanitaria?
      english: Is this a state clinic? Do you accept this health card?
      responses:
        - target: Sí, con esa tarjeta no paga la consulta.
          meaning: Yes, with that card you don’t pay for the consultation.
        - target: No, es una clínica privada.
          meaning: No, it’s a private clinic.
    ask-consultation-cost:
      intent: ask_consultation_cost
      target: ¿Cuánto cuesta la consulta?
      english: How much is the consultation?
      responses:
        - target: Ochenta euros, más las pruebas.
          meaning: Eighty euros, plus any tests.
        - target: Lo cubre su seguro.
          meaning: Your insurance covers it.
  Symptoms:
    what-is-wrong:
      speakerRole: staff
      target: Cuénteme, ¿qué le pasa?
      english: Tell me, what’s the matter?
      responses:
        - target: Tengo {symptom}.
          meaning: I have {symptom}.
          slots: {symptom: symptom}
        - target: '{pain}.'
          meaning: '{pain}.'
          slots: {pain: body_pain}
    report-unwell:
      intent: report_unwell
      target: No me encuentro bien.
      english: I feel unwell.
      responses:
        - target: ¿Desde cuándo?
          meaning: Since when?
          answers:
            - target: Desde hace {elapsed}.
              english: For {elapsed}.
              slots: {elapsed: elapsed_time}
            - target: Desde esta mañana.
              english: Since this morning.
        - target: Siéntese, le voy a tomar la tensión.
          meaning: Sit down, I’ll take your blood pressure.
    report-pain-here:
      intent: report_pain_here
      target: Me duele aquí.
      english: It hurts here.
      responses:
        - target: ¿Le duele si aprieto?
          meaning: Does it hurt if I press?
          answers:
            - target: Sí, mucho.
              english: Yes, a lot.
            - target: Un poco.
              english: A little.
            - target: No.
              english: No.
        - target: Túmbese en la camilla.
          meaning: Lie down on the couch.
    report-body-part-pain:
      intent: report_body_part_pain
      target: '{pain}.'
      english: '{pain}.'
      slots: {pain: body_pain}
      responses:
        - target: Del uno al diez, ¿cuánto le duele?
          meaning: From one to ten, how bad is the pain?
          answers:
            - target: Un {score} sobre diez.
              english: '{score} out of ten.'
              slots: {score: pain_score}
            - target: Es insoportable.
              english: It’s unbearable.
        - target: Vamos a echar un vistazo.
          meaning: Let’s have a look.
    report-symptom:
      intent: report_symptom
      target: Tengo {symptom}.
      english: I have {symptom}.
      slots: {symptom: symptom}
      responses:
        - target: ¿Desde cuándo está así?
          meaning: How long have you been like this?
          answers:
            - target: Desde hace {elapsed}.
              english: For {elapsed}.
              slots: {elapsed: elapsed_time}
            - target: Desde esta mañana.
              english: Since this morning.
        - target: ¿Ha tomado algo?
          meaning: Have you taken anything?
          answers:
            - target: Sí, {medicine}.
              english: Yes, {medicine}.
              slots: {medicine: remedy}
            - target: No, nada.
              english: No, nothing.
    state-symptom-duration:
      intent: state_symptom_duration
      target: Estoy así desde hace {elapsed}.
      english: I’ve been like this for {elapsed}.
      slots: {elapsed: elapsed_time}
      responses:
        - target: ¿Ha ido a peor?
          meaning: Has it got worse?
          answers:
            - target: Sí, estoy peor.
              english: Yes, I’m worse.
            - target: No, sigo igual.
              english: No, I’m the same.
        - target: Ha hecho bien en venir.
          meaning: You were right to come.
    report-vomiting:
      intent: report_vomiting
      target: No paro de vomitar.
      english: I keep vomiting.
      responses:
        - target: ¿Puede beber sin vomitar?
          meaning: Can you drink without being sick?
          answers:
            - target: Sí, a sorbos.
              english: Yes, in sips.
            - target: No, lo vomito todo.
              english: No, I bring everything up.
        - target: Le vamos a poner suero.
          meaning: We’re going to put you on a drip.
    report-dizziness:
      intent: report_dizziness
      target: Estoy mareado.
      feminineForm: Estoy mareada.
      english: I feel dizzy.
      responses:
        - target: ¿Se ha desmayado?
          meaning: Did you faint?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
        - target: Túmbese y levante las piernas.
          meaning: Lie down and raise your legs.
    report-heatstroke:
      intent: report_heatstroke
      target: Creo que es un golpe de calor.
      english: I think it’s heatstroke.
      responses:
        - target: Hay que bajar la temperatura ya.
          meaning: We need to bring the temperature down now.
        - target: Pase dentro, rápido.
          meaning: Come inside, quickly.
    report-baby-not-drinking:
      intent: report_baby_not_drinking
      target: Mi bebé está enfermo y no quiere beber.
      english: My baby is ill and won’t drink.
      responses:
        - target: Lo vemos ahora mismo.
          meaning: We’ll see the baby right now.
        - target: ¿Cuándo mojó el último pañal?
          meaning: When was the last wet nappy?
          answers:
            - target: Hace {hours}.
              english: '{hours} ago.'
              slots: {hours: hour_count=6}
            - target: Ayer.
              english: Yesterday.
    report-panic-attack:
      intent: report_panic_attack
      target: Me está dando un ataque de pánico.
      english: I’m having a panic attack.
      responses:
        - target: Respire despacio, conmigo.
          meaning: Breathe slowly, with me.
        - target: ¿Le ha pasado otras veces?
          meaning: Has it happened before?
          answers:
            - target: Sí.
              english: Yes.
            - target: No, es la primera vez.
              english: No, it’s the first time.
  Injuries:
    report-possible-fracture:
      intent: report_possible_fracture
      target: Creo que tengo un hueso roto.
      english: I think I have a broken bone.
      responses:
        - target: Vamos a hacer una radiografía.
          meaning: We’ll take an X-ray.
        - target: ¿Puede moverlo?
          meaning: Can you move it?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: Un poco.
              english: A little.
    report-twisted-ankle:
      intent: report_twisted_ankle
      target: Me he torcido un tobillo.
      english: I’ve twisted my ankle.
      responses:
        - target: Quítese el zapato, por favor.
          meaning: Take your shoe off, please.
        - target: Parece un esguince; le pongo una venda.
          meaning: It looks like a sprain; I’ll put a bandage on.
    report-head-injury:
      intent: report_head_injury
      target: Me he dado un golpe en la cabeza.
      english: I hit my head.
      responses:
        - target: ¿Ha perdido el conocimiento?
          meaning: Did you lose consciousness?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: No me acuerdo.
              english: I don’t remember.
        - target: Tiene que quedarse en observación.
          meaning: You need to stay for observation.
    report-cut:
      intent: report_cut
      target: Me he cortado.
      english: I’ve cut myself.
      responses:
        - target: Necesita puntos.
          meaning: You need stitches.
        - target: ¿Tiene puesta la vacuna del tétanos?
          meaning: Have you had a tetanus jab?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: No me acuerdo.
              english: I don’t remember.
    report-burn:
      intent: report_burn
      target: Me he quemado.
      english: I’ve burnt myself.
      responses:
        - target: ¿Con qué?
          meaning: With what?
          answers:
            - target: Con agua hirviendo.
              english: With boiling water.
            - target: Con aceite.
              english: With oil.
            - target: Con fuego.
              english: With a flame.
        - target: Le vamos a hacer una cura.
          meaning: We’ll clean and dress it.
    report-dog-bite:
      intent: report_dog_bite
      target: Me ha mordido un perro.
      english: I’ve been bitten by a dog.
      responses:
        - target: Hay que lavar bien la herida.
          meaning: The wound needs a thorough wash.
        - target: ¿Sabe de quién es el perro?
          meaning: Do you know whose dog it is?
          answers:
            - target: Sí, tengo el teléfono del dueño.
              english: Yes, I have the owner’s number.
            - target: No, iba suelto.
              english: No, it was running loose.
    report-tick-bite:
      intent: report_tick_bite
      target: Me ha picado una garrapata.
      english: I’ve been bitten by a tick.
      responses:
        - target: ¿La tiene todavía enganchada?
          meaning: Is it still attached?
          answers:
            - target: Sí.
              english: Yes.
            - target: No, me la he quitado.
              english: No, I’ve removed it.
        - target: Vuelva si tiene fiebre o le sale una mancha roja.
          meaning: Come back if you get a fever or a red patch.
  Medical history:
    any-medication:
      speakerRole: staff
      target: ¿Toma alguna medicación?
      english: Do you take any medication?
      responses:
        - target: Sí, {treatment}.
          meaning: Yes, {treatment}.
          slots: {treatment: regular_medicine}
        - target: No, ninguna.
          meaning: No, none.
    state-condition:
      intent: state_condition
      target: Tengo {condition}.
      english: I have {condition}.
      slots: {condition: condition}
      responses:
        - target: Lo anoto en su historia.
          meaning: I’ll put it in your notes.
        - target: ¿Tiene algún informe médico?
          meaning: Do you have a medical report?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, no tengo.
              english: No, I don’t have one.
    state-pregnancy:
      intent: state_pregnancy
      target: Estoy embarazada de {weeks}.
      english: I’m {weeks} pregnant.
      slots: {weeks: week_count}
      responses:
        - target: ¿Ha tenido sangrado o dolor?
          meaning: Have you had any bleeding or pain?
          answers:
            - target: Sí, he sangrado.
              english: Yes, I’ve had bleeding.
            - target: Sí, tengo dolor.
              english: Yes, I’m in pain.
            - target: No, nada.
              english: No, nothing.
        - target: Aviso a la matrona.
          meaning: I’ll call the midwife.
    state-regular-medicine:
      intent: state_regular_medicine
      target: '{treatment} todos los días.'
      english: '{treatment} every day.'
      slots: {treatment: regular_medicine}
      responses:
        - target: ¿Qué dosis?
          meaning: What dose?
          answers:
            - target: La que pone aquí.
              english: The one written here.
            - target: No me acuerdo.
              english: I don’t remember.
        - target: De acuerdo, lo tengo en cuenta.
          meaning: All right, I’ll take that into account.
    state-medicine-allergy:
      intent: state_medicine_allergy
      target: Tengo alergia {drug}.
      english: I’m allergic {drug}.
      slots: {drug: to_medicine}
      responses:
        - target: Lo apunto; usaremos otra cosa.
          meaning: I’ll note it; we’ll use something else.
        - target: ¿Qué reacción le da?
          meaning: What reaction do you get?
          answers:
            - target: Me sale un sarpullido.
              english: I get a rash.
            - target: Me hincho y no puedo respirar.
              english: I swell up and can’t breathe.
            - target: No lo sé.
              english: I don’t know.
    state-no-allergies:
      intent: state_no_allergies
      target: Que yo sepa, no tengo ninguna alergia.
      english: I have no allergies that I know of.
      responses:
        - target: Bien, lo dejo anotado.
          meaning: Good, I’ll note that.
        - target: Avísenos si nota algo raro.
          meaning: Tell us if you notice anything odd.
  Treatment:
    breathe-deeply:
      speakerRole: staff
      target: Respire hondo por la boca.
      english: Breathe deeply through your mouth.
      responses:
        - target: ¿Así?
          meaning: Like this?
        - target: Me duele al respirar.
          meaning: It hurts when I breathe.
    ask-condition-serious:
      intent: ask_condition_serious
      target: ¿Es grave?
      english: Is it serious?
      responses:
        - target: No, en unos días estará bien.
          meaning: No, you’ll be fine in a few days.
        - target: Hay que hacer más pruebas para saberlo.
          meaning: We need more tests to know.
    ask-contagious:
      intent: ask_contagious
      target: ¿Es contagioso?
      english: Is it contagious?
      responses:
        - target: Sí, evite el contacto con otras personas.
          meaning: Yes, avoid contact with other people.
        - target: No, no se contagia.
          meaning: No, it isn’t catching.
    ask-hospital-needed:
      intent: ask_hospital_needed
      target: ¿Tengo que ir al hospital?
      english: Do I need to go to hospital?
      responses:
        - target: Sí, pido una ambulancia.
          meaning: Yes, I’ll call an ambulance.
        - target: No, solo si empeora.
          meaning: No, only if you get worse.
    ask-fit-to-fly:
      intent: ask_fit_to_fly
      target: ¿Puedo viajar en avión sin riesgo?
      english: Is it safe for me to fly?
      responses:
        - target: Sí, puede volar.
          meaning: Yes, you can fly.
        - target: No, de momento no vuele.
          meaning: No, don’t fly for now.
    ask-new-prescription:
      intent: ask_new_prescription
      target: ¿Me puede hacer una receta de {medicine}?
      english: Could you write me a prescription for {medicine}?
      slots: {medicine: medicine=insulin}
      responses:
        - target: Sí, enséñeme lo que usa normalmente.
          meaning: Yes, show me what you normally use.
        - target: Sin un informe médico, no puedo.
          meaning: I can’t without a medical report.
    ask-not-metamizole:
      target: ¿Esto lleva metamizol? Prefiero otro analgésico.
      english: Does this contain metamizole? I’d prefer a different painkiller.
      responses:
        - target: Sí que lleva; se lo cambio.
          meaning: It does; I’ll change it.
        - target: No, no lleva metamizol.
          meaning: No, it contains no metamizole.
    ask-contact-family:
      intent: ask_contact_family
      target: Llamen a mi familia, por favor.
      english: Please call my family.
      responses:
        - target: ¿A qué número?
          meaning: On what number?
          answers:
            - target: Se lo escribo.
              english: I’ll write it down for you.
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
        - target: Ya les hemos avisado.
          meaning: We’ve already told them.
    ask-insurance-papers:
      intent: ask_insurance_papers
      target: Necesito un informe y la factura para mi seguro.
      english: I need a report and the invoice for my insurance.
      responses:
        - target: Se los dan en recepción.
          meaning: You’ll get them at reception.
        - target: La factura le llegará por correo.
          meaning: The invoice will come by post.
  In hospital:
    ask-accompany-patient:
      intent: ask_accompany_patient
      target: ¿Puedo acompañar al paciente?
      english: Can I come with the patient?
      responses:
        - target: Sí, pero solo una persona.
          meaning: Yes, but only one person.
        - target: No, lo siento, no es posible.
          meaning: No, I’m sorry, that isn’t possible.
    ask-find-patient:
      intent: ask_find_patient
      target: Busco a un familiar al que han traído aquí.
      english: I’m looking for a relative who was brought here.
      responses:
        - target: ¿Cómo se llama el paciente?
          meaning: What’s the patient’s name?
          answers:
            - target: Se lo escribo.
              english: I’ll write it down for you.
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
        - target: Espere aquí, voy a preguntar.
          meaning: Wait here; I’ll go and ask.
    ask-discharge-time:
      intent: ask_discharge_time
      target: ¿Cuándo me dan el alta?
      english: When can I leave the hospital?
      responses:
        - target: Mañana, si todo va bien.
          meaning: Tomorrow, if all goes well.
        - target: Hay que esperar los resultados de las pruebas.
          meaning: We have to wait for the test results.
  Dentist:
    need-dentist:
      intent: need_dentist
      target: Necesito un dentista. Me duele mucho una muela.
      english: I need a dentist. I have bad toothache.
      responses:
        - target: Le podemos ver esta tarde.
          meaning: We can see you this afternoon.
        - target: Aquí no hay; vaya a una clínica dental.
          meaning: There isn’t one here; go to a dental clinic.
    report-broken-tooth:
      intent: report_broken_tooth
      target: Se me ha roto un diente.
      english: I’ve broken a tooth.
      responses:
        - target: Abra la boca, por favor.
          meaning: Open your mouth, please.
        - target: Le hago un arreglo provisional.
          meaning: I’ll do a temporary repair.
    report-lost-filling:
      intent: report_lost_filling
      target: Se me ha caído un empaste.
      english: A filling has come out.
      responses:
        - target: Le pongo otro hoy mismo.
          meaning: I’ll replace it today.
        - target: ¿Le duele con el frío?
          meaning: Does it hurt with cold things?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: Un poco.
              english: A little.
  Pets:
    need-vet:
      intent: need_vet
      target: Mi mascota está enferma. ¿Dónde hay un veterinario?
      english: My pet is ill. Where can I find a vet?
      responses:
        - target: Hay uno aquí cerca, le apunto la dirección.
          meaning: There’s one nearby; I’ll write down the address.
        - target: A esta hora tiene que llamar a uno de urgencias.
          meaning: At this hour you’ll have to call an emergency vet.
