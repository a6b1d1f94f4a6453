note: >-
  For advice before you go, ring SNS 24 on 808 24 24 24; some hospital emergency departments expect you to call first. A “centro de saúde”
  is a public health centre, and private clinics charge the full fee. Take your passport, health card or insurance, and your medicine boxes.
  In an emergency, call 112.
sections:
  Reception:
    reception-have-appointment:
      speakerRole: staff
      target: Tem consulta marcada?
      english: Do you have an appointment?
      responses:
        - target: Tenho, {time}.
          meaning: Yes, {time}.
          slots: {time: for_time=10:00}
        - target: Não, mas preciso de um médico hoje.
          meaning: No, but I need a doctor today.
    book-doctor-appointment:
      intent: book_doctor_appointment
      target: Queria marcar uma consulta o mais depressa possível.
      english: I’d like an appointment as soon as possible.
      responses:
        - target: Tenho vaga às quatro.
          meaning: I have a slot at four.
        - target: Hoje não há vagas. Pode ser amanhã?
          meaning: There’s nothing today. Would tomorrow do?
          answers:
            - target: Pode ser.
              english: That’s fine.
            - target: Não posso esperar, é urgente.
              english: I can’t wait; it’s urgent.
    ask-english-speaking-doctor:
      intent: ask_english_speaking_doctor
      target: Há algum médico que fale inglês?
      english: Is there a doctor who speaks English?
      responses:
        - target: A médica de serviço fala.
          meaning: The duty doctor does.
        - target: Não, mas a enfermeira traduz.
          meaning: No, but the nurse will translate.
    ask-female-doctor:
      intent: ask_female_doctor
      target: É possível ser uma médica a atender-me?
      english: Could I see a female doctor?
      responses:
        - target: É, mas tem de esperar mais.
          meaning: Yes, but you’ll have to wait longer.
        - target: Hoje não, mas pode estar presente uma enfermeira.
          meaning: Not today, but a female nurse can be present.
    ask-doctor-visit:
      intent: ask_doctor_visit
      target: Pode vir um médico ao meu hotel?
      english: Can a doctor come to my hotel?
      responses:
        - target: Não fazemos consultas ao domicílio.
          meaning: We don’t do home visits.
        - target: Pode. Qual é a morada?
          meaning: Yes. What’s the address?
          answers:
            - target: É {address}.
              english: It’s {address}.
              slots: {address: address}
            - target: Vou passar o telefone à receção.
              english: I’ll hand the phone to reception.
    state-urgent-case:
      intent: state_urgent_case
      target: É urgente.
      english: It’s urgent.
      responses:
        - target: Venha já à triagem.
          meaning: Come to triage now.
        - target: Então tem de ir ao hospital.
          meaning: Then you need to go to hospital.
    present-health-insurance:
      intent: present_health_insurance
      target: Aqui estão os dados do meu seguro de saúde.
      english: Here are my health insurance details.
      responses:
        - target: Vou tirar uma cópia.
          meaning: I’ll take a copy.
        - target: Paga agora e pede depois o reembolso.
          meaning: You pay now and claim it back later.
    health-card-accepted:
      target: Aceitam este cartão de saúde?
      english: Do you accept this health card?
      responses:
        - target: Aceitamos, com o passaporte.
          meaning: We do, with your passport.
        - target: Não, esta clínica é privada.
          meaning: No, this clinic is private.
    ask-consultation-cost:
      intent: ask_consultation_cost
      target: Quanto custa a consulta?
      english: How much is the consultation?
      responses:
        - target: Oitenta euros, sem exames.
          meaning: Eighty euros, not including tests.
        - target: Com esse cartão não paga.
          meaning: With that card you don’t pay.
    triage-wristband:
      target: O que quer dizer a cor da pulseira?
      english: What does the wristband colour mean?
      responses:
        - target: Indica a prioridade.
          meaning: It shows your priority.
        - target: Verde é pouco urgente, avise se piorar.
          meaning: Green is less urgent; tell us if you get worse.
  Symptoms:
    what-complaint:
      speakerRole: staff
      target: De que se queixa?
      english: What’s the trouble?
      responses:
        - target: Tenho {symptom}.
          meaning: I have {symptom}.
          slots: {symptom: symptom}
        - target: Tenho dores {part}.
          meaning: I have pain {part}.
          slots: {part: body_part}
    report-unwell:
      intent: report_unwell
      target: Sinto-me mal.
      english: I feel unwell.
      responses:
        - target: Deite-se aqui.
          meaning: Lie down here.
        - target: Há quanto tempo?
          meaning: For how long?
          answers:
            - target: Há {time}.
              english: For {time}.
              slots: {time: elapsed_time}
            - target: Desde esta manhã.
              english: Since this morning.
    report-pain-here:
      intent: report_pain_here
      target: Dói-me aqui.
      english: It hurts here.
      responses:
        - target: E quando carrego, dói mais?
          meaning: Does it hurt more when I press?
          answers:
            - target: Sim, muito mais.
              english: Yes, much more.
            - target: Dói o mesmo.
              english: It hurts the same.
        - target: De zero a dez, quanto dói?
          meaning: From zero to ten, how bad is it?
          answers:
            - target: Uns três.
              english: About three.
            - target: Uns seis.
              english: About six.
            - target: Nove ou dez.
              english: Nine or ten.
    report-body-part-pain:
      intent: report_body_part_pain
      target: Tenho dores {part}.
      english: I have pain {part}.
      slots: {part: body_part}
      responses:
        - target: Vou examinar.
          meaning: I’ll examine you.
        - target: A dor é constante?
          meaning: Is the pain constant?
          answers:
            - target: É constante.
              english: It’s constant.
            - target: Vai e vem.
              english: It comes and goes.
    report-symptom:
      intent: report_symptom
      target: Tenho {symptom}.
      english: I have {symptom}.
      slots: {symptom: symptom}
      responses:
        - target: Há quanto tempo?
          meaning: For how long?
          answers:
            - target: Há {time}.
              english: For {time}.
              slots: {time: elapsed_time}
            - target: Desde esta manhã.
              english: Since this morning.
        - target: Já tomou alguma coisa?
          meaning: Have you taken anything?
          answers:
            - target: Tomei {medicine}.
              english: I’ve taken {medicine}.
              slots: {medicine: regular_medicine=paracetamol}
            - target: Ainda não.
              english: Not yet.
    state-symptom-duration:
      intent: state_symptom_duration
      target: Estou assim há {time}.
      english: I’ve been like this for {time}.
      slots: {time: elapsed_time}
      responses:
        - target: Fez bem em vir.
          meaning: You were right to come.
        - target: Está a piorar?
          meaning: Is it getting worse?
          answers:
            - target: Está a piorar.
              english: It’s getting worse.
            - target: Está na mesma.
              english: It’s the same.
    report-vomiting:
      intent: report_vomiting
      target: Não paro de vomitar.
      english: I keep vomiting.
      responses:
        - target: Vamos pôr-lhe soro.
          meaning: We’ll put you on a drip.
        - target: Consegue beber água sem vomitar?
          meaning: Can you keep water down?
          answers:
            - target: Um pouco.
              english: A little.
            - target: Não consigo.
              english: I can’t.
    report-dizziness:
      intent: report_dizziness
      target: Sinto tonturas.
      english: I feel dizzy.
      responses:
        - target: Vou medir a tensão.
          meaning: I’ll take your blood pressure.
        - target: Chegou a desmaiar?
          meaning: Did you faint?
          answers:
            - target: Sim, desmaiei.
              english: Yes, I fainted.
            - target: Não desmaiei.
              english: I didn’t faint.
    report-heatstroke:
      intent: report_heatstroke
      target: Acho que é um golpe de calor.
      english: I think it’s heatstroke.
      responses:
        - target: Temos de baixar já a temperatura.
          meaning: We must bring the temperature down now.
        - target: Quanto tempo esteve ao sol?
          meaning: How long were you in the sun?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: short_duration}
            - target: O dia todo.
              english: All day.
    report-baby-not-drinking:
      intent: report_baby_not_drinking
      target: O meu bebé está doente e não quer beber.
      english: My baby is ill and won’t drink.
      responses:
        - target: Vamos vê-lo já.
          meaning: We’ll see your baby right away.
        - target: Tem molhado a fralda?
          meaning: Have there been wet nappies?
          answers:
            - target: Menos do que o normal.
              english: Fewer than usual.
            - target: Hoje, não.
              english: Not today.
            - target: Sim, como de costume.
              english: Yes, as usual.
    report-panic-attack:
      intent: report_panic_attack
      target: Estou a ter um ataque de pânico.
      english: I’m having a panic attack.
      responses:
        - target: Respire devagar, eu fico consigo.
          meaning: Breathe slowly; I’ll stay with you.
        - target: Já lhe aconteceu antes?
          meaning: Has it happened before?
          answers:
            - target: Já, sim.
              english: Yes, it has.
            - target: É a primeira vez.
              english: It’s the first time.
  Injuries:
    report-possible-fracture:
      intent: report_possible_fracture
      target: Acho que está partido.
      english: I think it’s broken.
      responses:
        - target: Vamos fazer uma radiografia.
          meaning: We’ll do an X-ray.
        - target: Consegue mexer?
          meaning: Can you move it?
          answers:
            - target: Um pouco.
              english: A little.
            - target: Não consigo.
              english: I can’t.
    report-twisted-ankle:
      intent: report_twisted_ankle
      target: Fiz uma entorse no tornozelo.
      english: I’ve twisted my ankle.
      responses:
        - target: Vou pôr uma ligadura.
          meaning: I’ll put a bandage on.
        - target: Vai precisar de canadianas.
          meaning: You’ll need crutches.
    report-head-injury:
      intent: report_head_injury
      target: Bati com a cabeça.
      english: I hit my head.
      responses:
        - target: Tem de ficar em observação.
          meaning: You need to stay under observation.
        - target: Perdeu os sentidos?
          meaning: Did you lose consciousness?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
            - target: Não me lembro.
              english: I can’t remember.
    report-cut:
      intent: report_cut
      target: Cortei-me.
      english: I’ve cut myself.
      responses:
        - target: Vai levar pontos.
          meaning: You’ll need stitches.
        - target: Tem a vacina do tétano em dia?
          meaning: Is your tetanus jab up to date?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
            - target: Não sei.
              english: I don’t know.
    report-burn:
      intent: report_burn
      target: Queimei-me.
      english: I’ve burnt myself.
      responses:
        - target: Vou limpar e fazer um penso.
          meaning: I’ll clean and dress it.
        - target: Com quê?
          meaning: With what?
          answers:
            - target: Com água a ferver.
              english: With boiling water.
            - target: Com óleo quente.
              english: With hot oil.
            - target: Com fogo.
              english: With fire.
    report-dog-bite:
      intent: report_dog_bite
      target: Fui mordido por um cão.
      feminineForm: Fui mordida por um cão.
      english: I’ve been bitten by a dog.
      responses:
        - target: Temos de lavar bem a ferida.
          meaning: We need to wash the wound well.
        - target: Sabe de quem é o cão?
          meaning: Do you know whose dog it is?
          answers:
            - target: Tenho o contacto do dono.
              english: I have the owner’s number.
            - target: Não sei.
              english: I don’t know.
    report-tick-bite:
      intent: report_tick_bite
      target: Fui picado por uma carraça.
      feminineForm: Fui picada por uma carraça.
      english: I’ve been bitten by a tick.
      responses:
        - target: Volte se tiver febre ou manchas.
          meaning: Come back if you get a fever or a rash.
        - target: Ainda está agarrada?
          meaning: Is it still attached?
          answers:
            - target: Ainda está.
              english: It still is.
            - target: Já a tirei.
              english: I’ve taken it out.
  Your history:
    any-conditions:
      speakerRole: staff
      target: Tem alguma doença ou toma medicação?
      english: Do you have any conditions or take medication?
      responses:
        - target: Tenho {condition}.
          meaning: I have {condition}.
          slots: {condition: condition=asthma}
        - target: Tomo {medicine}.
          meaning: I take {medicine}.
          slots: {medicine: regular_medicine}
        - target: Não, nada.
          meaning: No, nothing.
    state-condition:
      intent: state_condition
      target: Tenho {condition}.
      english: I have {condition}.
      slots: {condition: condition}
      responses:
        - target: Vou registar na sua ficha.
          meaning: I’ll put it in your notes.
        - target: Toma alguma coisa para isso?
          meaning: Do you take anything for it?
          answers:
            - target: Tomo, aqui está a lista.
              english: I do; here’s the list.
            - target: Não tomo nada.
              english: I don’t take anything.
    state-pregnancy:
      intent: state_pregnancy
      target: Estou grávida de {weeks}.
      english: I’m {weeks} pregnant.
      slots: {weeks: week_count}
      responses:
        - target: Vou chamar a obstetra.
          meaning: I’ll call the obstetrician.
        - target: Tem dores ou perdas de sangue?
          meaning: Do you have pain or bleeding?
          answers:
            - target: Tenho dores.
              english: I have pain.
            - target: Estou a perder sangue.
              english: I’m bleeding.
            - target: Nem uma coisa nem outra.
              english: Neither.
    state-regular-medicine:
      intent: state_regular_medicine
      target: Tomo {medicine} todos os dias.
      english: I take {medicine} every day.
      slots: {medicine: regular_medicine}
      responses:
        - target: Em que dose?
          meaning: At what dose?
          answers:
            - target: Está escrito na caixa.
              english: It’s written on the box.
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Já tomou hoje?
          meaning: Have you taken it today?
          answers:
            - target: Já tomei.
              english: I have.
            - target: Ainda não.
              english: Not yet.
    state-medicine-allergy:
      intent: state_medicine_allergy
      target: Tenho alergia {medicine}.
      english: I’m allergic to {medicine}.
      slots: {medicine: medicine_allergen}
      responses:
        - target: Vou registar e avisar a equipa.
          meaning: I’ll record it and tell the team.
        - target: Que reação teve?
          meaning: What reaction did you have?
          answers:
            - target: Manchas na pele.
              english: A skin rash.
            - target: Inchaço e falta de ar.
              english: Swelling and breathlessness.
            - target: Não me lembro.
              english: I can’t remember.
    state-no-allergies:
      intent: state_no_allergies
      target: Que eu saiba, não tenho alergias.
      english: I have no allergies that I know of.
      responses:
        - target: Muito bem, fica registado.
          meaning: Good, that’s noted.
        - target: Se sentir alguma reação, avise logo.
          meaning: If you feel any reaction, tell us at once.
  The examination:
    breathe-deeply:
      speakerRole: staff
      target: Deite-se na marquesa e respire fundo.
      english: Lie on the couch and breathe deeply.
      responses:
        - target: Assim?
          meaning: Like this?
        - target: Dói-me quando respiro.
          meaning: It hurts when I breathe.
    ask-condition-serious:
      intent: ask_condition_serious
      target: É grave?
      english: Is it serious?
      responses:
        - target: Não parece ser grave.
          meaning: It doesn’t seem serious.
        - target: Só saberemos depois dos exames.
          meaning: We’ll only know after the tests.
    ask-contagious:
      intent: ask_contagious
      target: É contagioso?
      english: Is it contagious?
      responses:
        - target: É contagioso, evite o contacto com outras pessoas.
          meaning: It’s contagious; avoid contact with other people.
        - target: Não é contagioso.
          meaning: It isn’t contagious.
    ask-hospital-needed:
      intent: ask_hospital_needed
      target: Tenho de ir ao hospital?
      english: Do I need to go to hospital?
      responses:
        - target: Tem, leve esta carta.
          meaning: Yes, take this letter.
        - target: Só se piorar.
          meaning: Only if it gets worse.
    ask-fit-to-fly:
      intent: ask_fit_to_fly
      target: É seguro viajar de avião neste estado?
      english: Is it safe for me to fly like this?
      responses:
        - target: É, pode viajar.
          meaning: Yes, you can travel.
        - target: Para já não, adie o voo.
          meaning: Not for now; put off your flight.
    ask-new-prescription:
      intent: ask_new_prescription
      target: Pode passar-me uma receita de {medicine}?
      english: Could you write me a prescription for {medicine}?
      slots: {medicine: medicine=insulin}
      responses:
        - target: Posso, serve em qualquer farmácia.
          meaning: I can; it’s valid at any pharmacy.
        - target: Tem a receita anterior?
          meaning: Do you have your previous prescription?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Só tenho a caixa.
              english: I only have the box.
    how-to-take-treatment:
      answerInput: dose
      target: Como devo tomar este medicamento?
      english: How should I take this medicine?
      responses:
        - target: Vou escrever tudo na receita.
          meaning: I’ll write it all on the prescription.
        - target: A enfermeira já lhe explica.
          meaning: The nurse will explain in a moment.
    ask-contact-family:
      intent: ask_contact_family
      target: Ligue à minha família, por favor.
      english: Please call my family.
      responses:
        - target: Vamos já ligar.
          meaning: We’ll call now.
        - target: Qual é o número?
          meaning: What’s the number?
          answers:
            - target: Está no telemóvel.
              english: It’s on my phone.
            - target: Vou escrever.
              english: I’ll write it down.
    ask-insurance-papers:
      intent: ask_insurance_papers
      target: Preciso de um relatório e de um recibo para o seguro.
      english: I need a report and a receipt for my insurance.
      responses:
        - target: Peça na receção, à saída.
          meaning: Ask at reception on your way out.
        - target: O relatório só fica pronto amanhã.
          meaning: The report won’t be ready until tomorrow.
  Dentist:
    need-dentist:
      intent: need_dentist
      target: Preciso de um dentista. Tenho uma dor de dentes forte.
      english: I need a dentist. I have bad toothache.
      responses:
        - target: Venha já, arranjamos uma vaga.
          meaning: Come now; we’ll fit you in.
        - target: Tem a cara inchada?
          meaning: Is your face swollen?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
    report-broken-tooth:
      intent: report_broken_tooth
      target: Parti um dente.
      english: I’ve broken a tooth.
      responses:
        - target: Faço um arranjo provisório.
          meaning: I’ll do a temporary repair.
        - target: Dói com o frio?
          meaning: Does it hurt with cold things?
          answers:
            - target: Sim, muito.
              english: Yes, a lot.
            - target: Não.
              english: No.
    report-lost-filling:
      intent: report_lost_filling
      target: Caiu-me a restauração de um dente.
      english: A filling has come out.
      responses:
        - target: Posso fazer outra hoje.
          meaning: I can do another today.
        - target: Quer anestesia?
          meaning: Would you like an anaesthetic?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
  In hospital:
    ask-accompany-patient:
      intent: ask_accompany_patient
      target: Posso acompanhar o doente?
      english: Can I come with the patient?
      responses:
        - target: Pode, mas só uma pessoa.
          meaning: Yes, but only one person.
        - target: Agora não é possível.
          meaning: That isn’t possible right now.
    ask-find-patient:
      intent: ask_find_patient
      target: Procuro um familiar que foi trazido para aqui.
      english: I’m looking for a relative who was brought here.
      responses:
        - target: Como se chama o seu familiar?
          meaning: What’s your relative’s name?
          answers:
            - target: Vou escrever.
              english: I’ll write it down.
            - target: Está no telemóvel.
              english: It’s on my phone.
        - target: Pergunte no balcão das urgências.
          meaning: Ask at the emergency department desk.
    ask-discharge-time:
      intent: ask_discharge_time
      target: Quando posso ter alta?
      english: When can I leave the hospital?
      responses:
        - target: Em princípio, amanhã.
          meaning: Tomorrow, all being well.
        - target: Temos de esperar pelos resultados.
          meaning: We have to wait for the results.
  The vet:
    need-vet:
      intent: need_vet
      target: O meu animal de estimação está doente. Onde há um veterinário?
      english: My pet is ill. Where can I find a vet?
      responses:
        - target: Vou escrever-lhe a morada.
          meaning: I’ll write down the address for you.
        - target: A esta hora, só no hospital veterinário.
          meaning: At this hour, only at the animal hospital.
