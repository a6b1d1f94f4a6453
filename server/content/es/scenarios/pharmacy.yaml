note: >-
  Look for the green cross, wait your turn and greet the pharmacist, who can advise on minor illnesses. Even paracetamol is sold only here,
  and antibiotics need a prescription. Out of hours, the door lists the nearest “farmacia de guardia”; sample replies are not medical
  advice, so ask for any dose in writing.
sections:
  Arriving:
    how-help:
      speakerRole: staff
      target: ¿En qué le puedo ayudar?
      english: How can I help you?
      responses:
        - target: No me encuentro bien.
          meaning: I don’t feel well.
        - target: Busco este medicamento.
          meaning: I’m looking for this medicine.
    which-duty-pharmacy:
      intent: ask_duty_pharmacy
      target: ¿Cuál es la farmacia de guardia?
      english: Which is the duty pharmacy?
      responses:
        - target: Hoy, la de la plaza.
          meaning: Today, the one in the square.
        - target: Nosotros; de noche, llame al timbre.
          meaning: We are; ring the bell at night.
    is-it-for-you:
      speakerRole: staff
      target: ¿Es para usted?
      english: Is it for you?
      responses:
        - target: Sí, para mí.
          meaning: Yes, for me.
        - target: No, para un niño.
          meaning: No, for a child.
    speak-private:
      intent: ask_private_word
      target: ¿Podemos hablar en privado?
      english: Could we speak in private?
      responses:
        - target: Pase por aquí.
          meaning: Come through here.
        - target: Venga a este lado del mostrador.
          meaning: Come to this end of the counter.
    state-diabetes:
      intent: state_diabetes
      isWidgetEligible: false
      target: Tengo diabetes.
      english: I have diabetes.
      responses:
        - target: ¿Se pone insulina?
          meaning: Do you inject insulin?
          answers:
            - target: Sí, me pongo insulina.
              english: Yes, I inject insulin.
            - target: No, tomo pastillas.
              english: No, I take tablets.
            - target: No, no tomo ningún medicamento.
              english: No, I don’t take any medicine.
        - target: Entonces voy a mirar si puede tomar esto.
          meaning: Then I’ll check whether you can take this.
  Symptoms:
    ask-remedy-for-symptom:
      intent: ask_remedy_for_symptom
      target: ¿Tiene algo para {ailment}?
      english: Do you have something for {ailment}?
      slots: {ailment: ailment}
      responses:
        - target: ¿Desde cuándo le pasa?
          meaning: How long have you had it?
          answers:
            - target: Desde hace {elapsed}.
              english: For {elapsed}.
              slots: {elapsed: elapsed_time}
            - target: Desde esta mañana.
              english: Since this morning.
        - target: Pruebe esto; si no mejora, vaya al médico.
          meaning: Try this; if it doesn’t improve, see a doctor.
        - target: Para eso tiene que verle un médico.
          meaning: You need to see a doctor for that.
    ask-painkiller:
      intent: ask_painkiller
      target: Necesito algo para el dolor.
      english: I need something for the pain.
      responses:
        - target: ¿Qué le duele?
          meaning: What hurts?
          answers:
            - target: '{pain}.'
              english: '{pain}.'
              slots: {pain: body_pain=head}
            - target: Me duele aquí.
              english: It hurts here.
        - target: ¿Puede tomar ibuprofeno?
          meaning: Can you take ibuprofen?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: No lo sé.
              english: I don’t know.
    how-long-been:
      speakerRole: staff
      target: ¿Desde cuándo está así?
      english: How long have you been like this?
      responses:
        - target: Desde ayer.
          meaning: Since yesterday.
        - target: Desde hace {elapsed}.
          meaning: For {elapsed}.
          slots: {elapsed: elapsed_time=one_week}
    temperature:
      speakerRole: staff
      target: ¿Tiene fiebre?
      english: Do you have a temperature?
      responses:
        - target: Sí, treinta y ocho.
          meaning: Yes, thirty-eight.
        - target: Creo que no.
          meaning: I don’t think so.
    bad-headache:
      target: Me duele mucho la cabeza.
      english: I have a bad headache.
      responses:
        - target: ¿Ha tomado ya algo?
          meaning: Have you taken anything yet?
          answers:
            - target: Sí, {medicine}.
              english: Yes, {medicine}.
              slots: {medicine: painkiller}
            - target: No, nada.
              english: No, nothing.
        - target: Si ha sido de repente, vaya a urgencias.
          meaning: If it came on suddenly, go to A&E.
    toothache:
      target: Me duele una muela.
      english: I have toothache.
      responses:
        - target: Esto le calma el dolor hasta que vaya al dentista.
          meaning: This will ease the pain until you see a dentist.
        - target: ¿Tiene la cara hinchada?
          meaning: Is your face swollen?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: Un poco.
              english: A little.
    child-temperature:
      intent: report_child_fever
      target: Mi hijo tiene fiebre.
      english: My son has a temperature.
      responses:
        - target: ¿Qué edad tiene y cuánto pesa?
          meaning: How old is he, and what does he weigh?
          answers:
            - target: Tiene {years} y pesa {kilos}.
              english: He’s {years} old and weighs {kilos}.
              slots: {years: child_age, kilos: body_weight}
            - target: Tiene {months} y pesa {kilos}.
              english: He’s {months} old and weighs {kilos}.
              slots: {months: month_count, kilos: baby_weight}
        - target: Si es un bebé, llévelo a urgencias.
          meaning: If he’s a baby, take him to A&E.
    stings-when-pass-water:
      intent: report_urine_burning
      target: Me escuece al orinar.
      english: It stings when I pass water.
      responses:
        - target: Necesita un análisis de orina.
          meaning: You need a urine test.
        - target: Vaya hoy al centro de salud.
          meaning: Go to the health centre today.
    report-daughter-fever:
      intent: report_daughter_fever
      target: Mi hija tiene fiebre.
      english: My daughter has a fever.
      responses:
        - target: ¿Qué edad tiene y cuánto pesa?
          meaning: How old is she, and what does she weigh?
          answers:
            - target: Tiene {years} y pesa {kilos}.
              english: She’s {years} old and weighs {kilos}.
              slots: {years: child_age, kilos: body_weight}
            - target: Tiene {months} y pesa {kilos}.
              english: She’s {months} old and weighs {kilos}.
              slots: {months: month_count, kilos: baby_weight}
        - target: Si es un bebé, llévela a urgencias.
          meaning: If she’s a baby, take her to A&E.
  Colds and allergies:
    report-cold:
      intent: report_cold
      target: Estoy resfriado y tengo tos.
      feminineForm: Estoy resfriada y tengo tos.
      english: I have a cold and a cough.
      responses:
        - target: Esto le aliviará los síntomas.
          meaning: This will ease the symptoms.
        - target: ¿Ha tenido fiebre?
          meaning: Have you had a temperature?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
    sore-throat:
      intent: report_sore_throat
      target: Me duele la garganta.
      english: I have a sore throat.
      responses:
        - target: Pruebe estas pastillas para chupar.
          meaning: Try these lozenges.
        - target: ¿Le cuesta tragar?
          meaning: Is it hard to swallow?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: Un poco.
              english: A little.
    need-something-cough:
      target: Necesito algo para la tos.
      english: I need something for a cough.
      responses:
        - target: ¿Es seca o con flemas?
          meaning: Is it dry or chesty?
          answers:
            - target: Seca.
              english: Dry.
            - target: Con flemas.
              english: Chesty.
        - target: Le doy un jarabe.
          meaning: I’ll give you a syrup.
    blocked-nose:
      target: Tengo la nariz taponada.
      english: I have a blocked nose.
      responses:
        - target: Use este espray de agua de mar.
          meaning: Use this seawater spray.
        - target: ¿Es resfriado o alergia?
          meaning: Is it a cold or an allergy?
          answers:
            - target: Resfriado.
              english: A cold.
            - target: Alergia.
              english: An allergy.
            - target: No lo sé.
              english: I don’t know.
    hay-fever:
      target: Tengo alergia al polen.
      english: I have hay fever.
      responses:
        - target: Le doy un antihistamínico.
          meaning: I’ll give you an antihistamine.
        - target: ¿Le pican también los ojos?
          meaning: Are your eyes itchy too?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
            - target: Un poco.
              english: A little.
    report-mild-allergic-reaction:
      intent: report_mild_allergic_reaction
      target: Creo que me está dando una reacción alérgica.
      english: I think I’m having an allergic reaction.
      responses:
        - target: ¿Le cuesta respirar o tiene la boca o la garganta hinchadas?
          meaning: Is it hard to breathe, or is your mouth or throat swollen?
          answers:
            - target: Sí. Llame a una ambulancia, por favor.
              english: Yes. Please call an ambulance.
            - target: No, es solo en la piel.
              english: No, it’s only on my skin.
        - target: Si le cuesta respirar, llame enseguida al ciento doce.
          meaning: If you find it hard to breathe, call 112 at once.
  Stomach:
    report-diarrhoea:
      intent: report_diarrhoea
      target: Tengo diarrea.
      english: I have diarrhoea.
      responses:
        - target: Beba mucho líquido; le doy suero oral.
          meaning: Drink plenty; I’ll give you rehydration salts.
        - target: ¿Con fiebre o con sangre?
          meaning: With a temperature or blood?
          answers:
            - target: Con fiebre.
              english: With a temperature.
            - target: Con sangre.
              english: With blood.
            - target: Ninguna de las dos cosas.
              english: Neither.
    diarrhoea-vomiting:
      target: Tengo diarrea y vómitos.
      english: I have diarrhoea and vomiting.
      responses:
        - target: Tome suero oral a sorbos.
          meaning: Take sips of rehydration solution.
        - target: Si hay sangre o fiebre, vaya al médico.
          meaning: If there’s blood or fever, see a doctor.
    heartburn:
      target: Tengo ardor de estómago.
      english: I have heartburn.
      responses:
        - target: Le doy un antiácido.
          meaning: I’ll give you an antacid.
        - target: ¿Le pasa a menudo?
          meaning: Does it happen often?
          answers:
            - target: Sí, a menudo.
              english: Yes, often.
            - target: No, casi nunca.
              english: No, hardly ever.
    what-constipation:
      target: ¿Qué tiene para el estreñimiento?
      english: What do you have for constipation?
      responses:
        - target: Estos sobres, con mucha agua.
          meaning: These sachets, with plenty of water.
        - target: ¿Cuántos días lleva?
          meaning: How many days has it been?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration=three_days}
            - target: Desde ayer.
              english: Since yesterday.
    anything-travel-sickness:
      target: ¿Tiene algo para el mareo en los viajes?
      english: Do you have anything for travel sickness?
      responses:
        - target: ¿En pastillas o en chicles?
          meaning: Tablets or chewing gum?
          answers:
            - target: En pastillas.
              english: Tablets.
            - target: En chicles.
              english: Chewing gum.
        - target: ¿Va a conducir usted?
          meaning: Will you be driving?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
  Skin and injuries:
    got-sunburnt:
      intent: report_sunburn
      target: Me he quemado con el sol.
      english: I’ve got sunburnt.
      responses:
        - target: Póngase este gel y evite el sol.
          meaning: Apply this gel and stay out of the sun.
        - target: ¿Tiene ampollas?
          meaning: Do you have blisters?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
    something-bitten-swollen:
      intent: report_swollen_bite
      target: Me ha picado algo y está hinchado.
      english: Something has bitten me and it’s swollen.
      responses:
        - target: Déjeme verlo.
          meaning: Let me see it.
        - target: Eso tiene que verlo un médico.
          meaning: A doctor needs to see that.
    blisters-feet:
      target: Tengo ampollas en los pies.
      english: I have blisters on my feet.
      responses:
        - target: Estos apósitos van muy bien.
          meaning: These dressings work very well.
        - target: ¿Están abiertas?
          meaning: Have they burst?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
    twisted-ankle:
      target: Me he torcido el tobillo.
      english: I’ve twisted my ankle.
      responses:
        - target: Hielo, reposo y esta venda.
          meaning: Ice, rest and this bandage.
        - target: ¿Puede apoyar el pie?
          meaning: Can you put weight on it?
          answers:
            - target: Sí, pero me duele.
              english: Yes, but it hurts.
            - target: No, no puedo.
              english: No, I can’t.
    ask-blister-plasters:
      intent: ask_blister_plasters
      target: ¿Tiene apósitos para ampollas?
      english: Do you have plasters for blisters?
      responses:
        - target: Sí, de varios tamaños.
          meaning: Yes, in several sizes.
        - target: Solo me quedan tiritas normales.
          meaning: I only have ordinary plasters left.
  Medicines:
    box-paracetamol:
      target: Una caja de paracetamol, por favor.
      english: A box of paracetamol, please.
      responses:
        - target: ¿En comprimidos o en sobres?
          meaning: Tablets or sachets?
          answers:
            - target: En comprimidos.
              english: Tablets.
            - target: En sobres.
              english: Sachets.
        - target: ¿Le vale el genérico?
          meaning: Is the generic all right?
          answers:
            - target: Sí, perfecto.
              english: Yes, perfect.
            - target: Prefiero el de marca.
              english: I’d prefer the branded one.
    need-prescription:
      intent: ask_prescription_needed
      target: ¿Hace falta receta?
      english: Do I need a prescription?
      responses:
        - target: Sí, sin receta no se lo puedo dar.
          meaning: Yes, I can’t supply it without one.
        - target: No, es de venta libre.
          meaning: No, it’s over the counter.
    prescription-country-valid:
      intent: present_prescription
      target: ¿Sirve esta receta de mi país?
      english: Is this prescription from my country valid?
      responses:
        - target: Sí, pero paga el precio completo.
          meaning: Yes, but you pay the full price.
        - target: No, necesita una de aquí.
          meaning: No, you need a Spanish one.
    run-out-medication:
      target: Se me ha acabado esta medicación.
      english: I’ve run out of this medication.
      responses:
        - target: Aquí tiene otro nombre, pero es igual.
          meaning: It has another name here, but it’s the same.
        - target: Se la pido para esta tarde.
          meaning: I’ll order it for this afternoon.
    taking-other-medicine:
      speakerRole: staff
      target: ¿Toma algún otro medicamento?
      english: Are you taking any other medicine?
      responses:
        - target: Sí, los de esta lista.
          meaning: Yes, the ones on this list.
        - target: No tomo nada.
          meaning: I’m not taking anything.
    allergic-medicine:
      speakerRole: staff
      target: ¿Tiene alergia a algún medicamento?
      english: Are you allergic to any medicine?
      responses:
        - target: Sí, {drug}.
          meaning: Yes, {drug}.
          slots: {drug: to_medicine}
        - target: Que yo sepa, no.
          meaning: Not as far as I know.
    need-morning-after-pill:
      intent: ask_morning_after_pill
      target: Necesito la píldora del día después.
      english: I need the morning-after pill.
      responses:
        - target: ¿Cuántas horas han pasado?
          meaning: How many hours has it been?
          answers:
            - target: '{hours}.'
              english: '{hours}.'
              slots: {hours: hour_count=12}
            - target: Más de tres días.
              english: More than three days.
        - target: No necesita receta; le explico cómo tomarla.
          meaning: You need no prescription; I’ll explain how to take it.
    ask-medicine-by-name:
      intent: ask_medicine_by_name
      target: ¿Tiene {medicine}?
      english: Do you have {medicine}?
      slots: {medicine: medicine}
      responses:
        - target: Sí, aquí tiene.
          meaning: Yes, here you are.
        - target: Para eso necesita receta.
          meaning: You need a prescription for that.
        - target: Ahora no, pero lo puedo pedir.
          meaning: Not right now, but I can order it.
    report-medicine-run-out:
      intent: report_medicine_run_out
      target: Me he quedado sin {medicine}.
      english: I’ve run out of {medicine}.
      slots: {medicine: medicine=insulin}
      responses:
        - target: ¿Tiene la receta o la caja?
          meaning: Do you have the prescription or the box?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, no las tengo.
              english: No, I don’t have them.
        - target: Vaya al centro de salud a por una receta.
          meaning: Go to the health centre for a prescription.
    ask-equivalent-medicine:
      intent: ask_equivalent_medicine
      target: ¿Tiene algo con el mismo principio activo?
      english: Do you have something with the same active ingredient?
      responses:
        - target: Sí, este es el equivalente.
          meaning: Yes, this is the equivalent.
        - target: En España no se vende.
          meaning: It isn’t sold in Spain.
  Taking it:
    ask-dose:
      intent: ask_dose
      target: ¿Cuánto tomo y cada cuánto?
      english: How much do I take, and how often?
      responses:
        - target: Se lo escribo en la caja.
          meaning: I’ll write it on the box.
        - target: Lo que le haya indicado el médico.
          meaning: Whatever your doctor has told you.
    write-dose-box:
      answerInput: dose
      target: ¿Me apunta la dosis en la caja?
      english: Could you write the dose on the box?
      responses:
        - target: Sí, y también cuántos días.
          meaning: Yes, and for how many days too.
        - target: Primero dígame cuánto pesa.
          meaning: First tell me your weight.
    should-taken-food:
      intent: ask_take_with_food
      target: ¿Se toma con comida?
      english: Should it be taken with food?
      responses:
        - target: Sí, después de comer.
          meaning: Yes, after eating.
        - target: No, en ayunas.
          meaning: No, on an empty stomach.
    cause-drowsiness:
      intent: ask_drowsiness
      target: ¿Da sueño?
      english: Does it cause drowsiness?
      responses:
        - target: Sí, no conduzca.
          meaning: Yes, don’t drive.
        - target: Normalmente no.
          meaning: Not usually.
    drink-alcohol:
      target: ¿Puedo beber alcohol con esto?
      english: Can I drink alcohol with this?
      responses:
        - target: No, nada de alcohol.
          meaning: No, no alcohol at all.
        - target: Mejor evítelo.
          meaning: Best avoid it.
    pregnant-take:
      intent: ask_safe_in_pregnancy
      target: Estoy embarazada, ¿puedo tomarlo?
      english: I’m pregnant. Can I take it?
      responses:
        - target: Este sí puede tomarlo.
          meaning: You can take this one.
        - target: No lo tome sin consultar al médico.
          meaning: Don’t take it without asking a doctor.
    ask-safe-breastfeeding:
      intent: ask_safe_breastfeeding
      target: Estoy dando el pecho, ¿puedo tomarlo?
      english: I’m breastfeeding. Can I take it?
      responses:
        - target: Sí, es compatible con la lactancia.
          meaning: Yes, it’s compatible with breastfeeding.
        - target: No, le busco otra cosa.
          meaning: No, I’ll find you something else.
    ask-child-suitable:
      intent: ask_child_suitable
      target: ¿Lo puede tomar un niño de {years}?
      english: Can a child who is {years} old take this?
      slots: {years: child_age}
      responses:
        - target: ¿Cuánto pesa?
          meaning: How much does the child weigh?
          answers:
            - target: Pesa {kilos}.
              english: The child weighs {kilos}.
              slots: {kilos: body_weight}
            - target: No lo sé.
              english: I don’t know.
        - target: No, a esa edad no.
          meaning: No, not at that age.
    ask-drug-interaction:
      intent: ask_drug_interaction
      target: '{treatment}. ¿Puedo tomar también esto?'
      english: '{treatment}. Can I take this as well?'
      slots: {treatment: regular_medicine=warfarin}
      responses:
        - target: Sí, son compatibles.
          meaning: Yes, they can be taken together.
        - target: No, no los mezcle.
          meaning: No, don’t take them together.
        - target: Consúltelo antes con un médico.
          meaning: Ask a doctor first.
  Supplies and next steps:
    factor-fifty-sun-cream:
      target: Crema solar de factor cincuenta.
      english: Factor fifty sun cream.
      responses:
        - target: ¿Para la cara o el cuerpo?
          meaning: For face or body?
          answers:
            - target: Para la cara.
              english: For the face.
            - target: Para el cuerpo.
              english: For the body.
        - target: Esta es resistente al agua.
          meaning: This one is water resistant.
    looking-plasters-antiseptic:
      target: Busco tiritas y un desinfectante.
      english: I’m looking for plasters and antiseptic.
      responses:
        - target: ¿Quiere también gasas?
          meaning: Do you want gauze too?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
        - target: Este no escuece.
          meaning: This one doesn’t sting.
    tampons-pads:
      target: ¿Tienen tampones y compresas?
      english: Do you have tampons and pads?
      responses:
        - target: En ese estante.
          meaning: On that shelf.
        - target: ¿Qué tamaño necesita?
          meaning: What size do you need?
          answers:
            - target: Normal.
              english: Regular.
            - target: Súper.
              english: Super.
    box-condoms:
      target: Una caja de preservativos.
      english: A box of condoms.
      responses:
        - target: ¿De seis o de doce?
          meaning: Six or twelve?
          answers:
            - target: De seis.
              english: Six.
            - target: De doce.
              english: Twelve.
        - target: También los hay sin látex.
          meaning: There are latex-free ones too.
    need-contact-lens-solution:
      target: Necesito líquido para lentillas.
      english: I need contact lens solution.
      responses:
        - target: ¿Son blandas?
          meaning: Are they soft lenses?
          answers:
            - target: Sí, blandas.
              english: Yes, soft.
            - target: No, rígidas.
              english: No, rigid.
        - target: Lo tengo en tamaño de viaje.
          meaning: I have it in travel size.
    think-should-see-doctor:
      target: ¿Cree que debo ir al médico?
      english: Do you think I should see a doctor?
      responses:
        - target: Sí, hoy mismo.
          meaning: Yes, today.
        - target: Si mañana sigue igual, sí.
          meaning: Yes, if it’s no better tomorrow.
    receipt-insurance:
      target: ¿Me hace un recibo para el seguro?
      english: Could I have a receipt for my insurance?
      responses:
        - target: Dígame su nombre completo.
          meaning: Tell me your full name.
        - target: Con este tique le vale.
          meaning: This till receipt will do.
    ask-toiletry:
      intent: ask_toiletry
      target: Busco {toiletry}.
      english: I’m looking for {toiletry}.
      slots: {toiletry: toiletry}
      responses:
        - target: Mire en ese estante.
          meaning: Look on that shelf.
        - target: No tenemos, lo siento.
          meaning: We don’t have any, sorry.
