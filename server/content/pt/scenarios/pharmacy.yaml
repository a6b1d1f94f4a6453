note: >-
  Look for the green cross, take a numbered ticket and greet the pharmacist. Give a medicine’s generic name, and mention allergies and
  anything else you take. “Constipado” means having a cold. Have your dose written on the box.
sections:
  Arriving:
    how-help:
      speakerRole: staff
      target: Em que posso ajudar?
      english: How can I help?
      responses:
        - target: Não me sinto bem.
          meaning: I don’t feel well.
        - target: Trago uma receita.
          meaning: I have a prescription.
    which-pharmacy-duty:
      intent: ask_duty_pharmacy
      target: Qual é a farmácia de serviço?
      english: Which pharmacy is on duty?
      responses:
        - target: Hoje somos nós.
          meaning: We are today.
        - target: A lista está na porta.
          meaning: The list is on the door.
    talk-private:
      intent: ask_private_word
      target: Podemos falar em privado?
      english: Can we talk in private?
      responses:
        - target: Venha ao gabinete.
          meaning: Come into the consulting room.
        - target: Aguarde só um momento.
          meaning: Wait just a moment.
    is-it-for-you:
      speakerRole: staff
      target: É para si?
      english: Is it for you?
      responses:
        - target: É para mim.
          meaning: It’s for me.
        - target: É para uma criança.
          meaning: It’s for a child.
    state-diabetes:
      intent: state_diabetes
      isWidgetEligible: false
      target: Tenho diabetes.
      english: I have diabetes.
      responses:
        - target: Toma insulina?
          meaning: Do you take insulin?
          answers:
            - target: Sim, tomo insulina.
              english: Yes, I take insulin.
            - target: Não, tomo comprimidos.
              english: No, I take tablets.
            - target: Não tomo nenhum medicamento.
              english: I don’t take any medicine.
        - target: Então vou ver se pode tomar isto.
          meaning: Then I’ll check whether you can take this.
  Symptoms:
    something-headache:
      intent: ask_remedy_for_symptom
      target: Tem alguma coisa para {ailment}?
      english: Do you have something for {ailment}?
      slots: {ailment: ailment}
      responses:
        - target: Tenho, mas toma outros medicamentos?
          meaning: I do, but do you take other medicines?
          answers:
            - target: Tomo {medicine}.
              english: I take {medicine}.
              slots: {medicine: regular_medicine}
            - target: Não tomo nada.
              english: I don’t take anything.
        - target: Quando começou?
          meaning: When did it start?
          answers:
            - target: Há {time}.
              english: '{time} ago.'
              slots: {time: elapsed_time=one_hour}
            - target: Esta manhã.
              english: This morning.
    sore-throat:
      intent: report_sore_throat
      target: Dói-me a garganta.
      english: I have a sore throat.
      responses:
        - target: Leve estas pastilhas.
          meaning: Take these lozenges.
        - target: Custa-lhe engolir?
          meaning: Is it hard to swallow?
          answers:
            - target: Sim, muito.
              english: Yes, very.
            - target: Um pouco.
              english: A little.
            - target: Não.
              english: No.
    i-have-a-cold:
      target: Estou constipado.
      feminineForm: Estou constipada.
      english: I have a cold.
      responses:
        - target: Tem o nariz entupido?
          meaning: Is your nose blocked?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
        - target: Mediu a febre?
          meaning: Have you taken your temperature?
          answers:
            - target: Sim, tenho febre.
              english: Yes, I have a fever.
            - target: Medi, e não tenho febre.
              english: I have, and I have no fever.
            - target: Ainda não.
              english: Not yet.
    cant-stop-coughing:
      target: Não paro de tossir.
      english: I can’t stop coughing.
      responses:
        - target: É tosse seca?
          meaning: Is it a dry cough?
          answers:
            - target: É seca.
              english: It’s dry.
            - target: Tenho expetoração.
              english: I have phlegm.
        - target: Se tem falta de ar, vá ao médico.
          meaning: If you’re short of breath, see a doctor.
    how-long-been:
      speakerRole: staff
      target: Há quanto tempo está assim?
      english: How long have you been like this?
      responses:
        - target: Desde ontem.
          meaning: Since yesterday.
        - target: Há {time}.
          meaning: For {time}.
          slots: {time: elapsed_time=one_week}
    son-has-fever:
      intent: report_child_fever
      target: O meu filho tem febre.
      english: My son has a fever.
      responses:
        - target: Que idade tem e quanto pesa?
          meaning: How old is he and what does he weigh?
          answers:
            - target: Tem {age} e pesa {weight}.
              english: He’s {age} and weighs {weight}.
              slots: {age: child_age, weight: body_weight}
            - target: Tem menos de um ano.
              english: He’s under a year old.
        - target: Se é bebé, tem de ir ao médico.
          meaning: If he’s a baby, he must see a doctor.
    i-have-diarrhoea:
      intent: report_diarrhoea
      target: Estou com diarreia.
      english: I have diarrhoea.
      responses:
        - target: Beba este soro aos poucos.
          meaning: Sip this rehydration solution.
        - target: Tem febre ou sangue nas fezes?
          meaning: Any fever or blood in your stools?
          answers:
            - target: Tenho febre.
              english: I have a fever.
            - target: Tenho sangue nas fezes.
              english: There’s blood in my stools.
            - target: Nem uma coisa nem outra.
              english: Neither.
    i-m-constipated:
      target: Tenho prisão de ventre.
      english: I’m constipated.
      responses:
        - target: Há quantos dias?
          meaning: For how many days?
          answers:
            - target: Há {time}.
              english: For {time}.
              slots: {time: duration}
            - target: Há mais de uma semana.
              english: For over a week.
        - target: Este laxante é suave.
          meaning: This laxative is gentle.
    get-heartburn-after-eating:
      target: Tenho azia depois de comer.
      english: I get heartburn after eating.
      responses:
        - target: Este antiácido costuma ajudar.
          meaning: This antacid usually helps.
        - target: Sente dor no peito?
          meaning: Do you have chest pain?
          answers:
            - target: Sim, dói-me o peito.
              english: Yes, my chest hurts.
            - target: É só azia.
              english: It’s just heartburn.
    burns-when-pee:
      intent: report_urine_burning
      target: Arde quando faço chichi.
      english: It burns when I pee.
      responses:
        - target: Pode ser uma infeção, precisa de consulta.
          meaning: It may be an infection; you need an appointment.
        - target: Tem dores nas costas?
          meaning: Do you have back pain?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
    report-cold:
      intent: report_cold
      target: Estou constipado e tenho tosse.
      feminineForm: Estou constipada e tenho tosse.
      english: I have a cold and a cough.
      responses:
        - target: Este xarope alivia.
          meaning: This syrup soothes it.
        - target: Tem febre?
          meaning: Do you have a fever?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
            - target: Não tenho a certeza.
              english: I’m not sure.
    report-daughter-fever:
      intent: report_daughter_fever
      target: A minha filha tem febre.
      english: My daughter has a fever.
      responses:
        - target: Que idade tem e quanto pesa?
          meaning: How old is she and what does she weigh?
          answers:
            - target: Tem {age} e pesa {weight}.
              english: She’s {age} and weighs {weight}.
              slots: {age: child_age, weight: body_weight}
            - target: Ainda não tem um ano.
              english: She’s under a year old.
        - target: Se for bebé, leve-a já ao médico.
          meaning: If she’s a baby, take her to a doctor at once.
  Pain and skin:
    ask-painkiller:
      intent: ask_painkiller
      target: Preciso de alguma coisa para as dores.
      english: I need something for the pain.
      responses:
        - target: Paracetamol ou ibuprofeno?
          meaning: Paracetamol or ibuprofen?
          answers:
            - target: Paracetamol.
              english: Paracetamol.
            - target: Ibuprofeno.
              english: Ibuprofen.
            - target: O que aconselha?
              english: What do you suggest?
        - target: Onde lhe dói?
          meaning: Where does it hurt?
          answers:
            - target: '{part}.'
              english: '{part}.'
              slots: {part: body_part=head}
            - target: Aqui.
              english: Here.
    got-sunburnt:
      intent: report_sunburn
      target: Apanhei um escaldão.
      english: I’ve got sunburnt.
      responses:
        - target: Ponha este gel e evite o sol.
          meaning: Use this gel and avoid the sun.
        - target: Tem bolhas?
          meaning: Are there blisters?
          answers:
            - target: Sim, tenho bolhas.
              english: Yes, I have blisters.
            - target: Só está vermelho.
              english: It’s just red.
    these-bites-very-itchy:
      target: Estas picadas fazem muita comichão.
      english: These bites are very itchy.
      responses:
        - target: Esta pomada alivia.
          meaning: This ointment soothes them.
        - target: Está inchado, é melhor ir ao médico.
          meaning: It’s swollen; better see a doctor.
    twisted-ankle:
      target: Torci o tornozelo.
      english: I’ve twisted my ankle.
      responses:
        - target: Consegue pôr o pé no chão?
          meaning: Can you put weight on it?
          answers:
            - target: Consigo, mas dói.
              english: I can, but it hurts.
            - target: Não consigo.
              english: I can’t.
        - target: Ponha gelo e descanse.
          meaning: Ice it and rest.
    bad-toothache:
      target: Dói-me muito um dente.
      english: I have bad toothache.
      responses:
        - target: Há um dentista nesta rua.
          meaning: There’s a dentist in this street.
        - target: Já tomou alguma coisa?
          meaning: Have you taken anything?
          answers:
            - target: Tomei {medicine}.
              english: I’ve taken {medicine}.
              slots: {medicine: regular_medicine=paracetamol}
            - target: Ainda não.
              english: Not yet.
    report-swollen-bite:
      intent: report_swollen_bite
      target: Fui picado por um inseto e a picada inchou.
      feminineForm: Fui picada por um inseto e a picada inchou.
      english: I’ve been bitten by an insect and the bite is swollen.
      responses:
        - target: Ponha gelo e esta pomada.
          meaning: Put on ice and this ointment.
        - target: Sente falta de ar?
          meaning: Are you short of breath?
          answers:
            - target: Sim, chame uma ambulância!
              english: Yes, call an ambulance!
            - target: Estou a respirar bem.
              english: I’m breathing fine.
    report-mild-allergic-reaction:
      intent: report_mild_allergic_reaction
      target: Acho que estou a ter uma reação alérgica.
      english: I think I’m having an allergic reaction.
      responses:
        - target: Tem falta de ar ou inchaço na boca ou na garganta?
          meaning: Are you short of breath, or is there any swelling in your mouth or throat?
          answers:
            - target: Sim. Chame uma ambulância, por favor.
              english: Yes. Please call an ambulance.
            - target: Não, é só na pele.
              english: No, it’s only on my skin.
        - target: Se lhe custar respirar, ligue logo para o cento e doze.
          meaning: If you find it hard to breathe, call 112 at once.
  Medicines:
    allergic-medicine:
      speakerRole: staff
      target: Tem alergia a algum medicamento?
      english: Are you allergic to any medicine?
      responses:
        - target: Tenho alergia {medicine}.
          meaning: I’m allergic to {medicine}.
          slots: {medicine: medicine_allergen}
        - target: Que eu saiba, não.
          meaning: Not that I know of.
    take-other-medication:
      speakerRole: staff
      target: Toma outra medicação?
      english: Do you take other medication?
      responses:
        - target: Tomo, aqui está a lista.
          meaning: I do; here’s the list.
        - target: Não tomo nada.
          meaning: I don’t take anything.
    need-prescription:
      intent: ask_prescription_needed
      target: Isto precisa de receita?
      english: Does this need a prescription?
      responses:
        - target: Não, é de venda livre.
          meaning: No, it’s over the counter.
        - target: Sem receita não posso vender.
          meaning: I can’t sell it without one.
    accept-foreign-prescription:
      intent: present_prescription
      target: Aceitam uma receita estrangeira?
      english: Do you accept a foreign prescription?
      responses:
        - target: Deixe-me ver.
          meaning: Let me see.
        - target: Esta não, precisa de um médico cá.
          meaning: Not this one; you need a doctor here.
    run-out-medicine-same:
      target: Fiquei sem este medicamento, tem igual?
      english: I’ve run out of this medicine; do you have the same?
      responses:
        - target: Tenho, com outro nome.
          meaning: Yes, under another name.
        - target: Posso encomendar para a tarde.
          meaning: I can order it for this afternoon.
    branded-generic:
      speakerRole: staff
      target: Quer de marca ou genérico?
      english: Branded or generic?
      responses:
        - target: O genérico.
          meaning: The generic.
        - target: O mais barato.
          meaning: The cheapest.
    need-morning-after-pill:
      intent: ask_morning_after_pill
      target: Preciso da pílula do dia seguinte.
      english: I need the morning-after pill.
      responses:
        - target: Há quantas horas foi?
          meaning: How many hours ago was it?
          answers:
            - target: Há {time}.
              english: '{time} ago.'
              slots: {time: hour_count}
            - target: Foi ontem à noite.
              english: It was last night.
        - target: Vou fazer-lhe umas perguntas.
          meaning: I’ll ask you a few questions.
    ask-medicine-by-name:
      intent: ask_medicine_by_name
      target: Tem {medicine}?
      english: Do you have {medicine}?
      slots: {medicine: medicine}
      responses:
        - target: Tenho, vou buscar.
          meaning: I do; I’ll get it.
        - target: Só com receita médica.
          meaning: Only on prescription.
        - target: Não tenho, mas posso encomendar.
          meaning: I don’t, but I can order it.
    report-medicine-run-out:
      intent: report_medicine_run_out
      target: Já não tenho {medicine}, preciso de mais.
      english: I’ve run out of {medicine} and need more.
      slots: {medicine: medicine=insulin}
      responses:
        - target: Tem a receita ou a caixa?
          meaning: Do you have the prescription or the box?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Tenho uma fotografia.
              english: I have a photo.
        - target: Precisa de receita, ligue para a linha de saúde.
          meaning: You need a prescription; ring the health line.
    ask-equivalent-medicine:
      intent: ask_equivalent_medicine
      target: Tem algum medicamento com a mesma substância ativa?
      english: Do you have a medicine with the same active ingredient?
      responses:
        - target: Este genérico é equivalente.
          meaning: This generic is equivalent.
        - target: Essa substância não se vende em Portugal.
          meaning: That ingredient isn’t sold in Portugal.
  Taking it:
    ask-dose:
      intent: ask_dose
      target: Que quantidade tomo, e quantas vezes por dia?
      english: How much do I take, and how many times a day?
      responses:
        - target: Vou escrever a dose na caixa.
          meaning: I’ll write the dose on the box.
        - target: Siga o que está na receita.
          meaning: Follow what the prescription says.
    how-many-times-day:
      answerInput: dose
      target: Quantas vezes por dia devo tomar?
      english: How many times a day should I take it?
      responses:
        - target: De oito em oito horas.
          meaning: Every eight hours.
        - target: Só uma, ao deitar.
          meaning: Just once, at bedtime.
    write-dose-box:
      answerInput: dose
      target: Pode escrever a dose na caixa?
      english: Can you write the dose on the box?
      responses:
        - target: Escrevo já.
          meaning: I’ll write it now.
        - target: Ponho uma etiqueta.
          meaning: I’ll put a label on.
    taken-food:
      intent: ask_take_with_food
      target: Toma-se com comida?
      english: Is it taken with food?
      responses:
        - target: Depois das refeições.
          meaning: After meals.
        - target: Não, em jejum.
          meaning: No, on an empty stomach.
    make-drowsy:
      intent: ask_drowsiness
      target: Isto dá sono?
      english: Does this make you drowsy?
      responses:
        - target: Dá, não conduza.
          meaning: It does; don’t drive.
        - target: Normalmente não.
          meaning: Not usually.
    drink-alcohol:
      target: Posso beber álcool com isto?
      english: Can I drink alcohol with this?
      responses:
        - target: Não, nada de álcool.
          meaning: No, no alcohol at all.
        - target: É melhor evitar.
          meaning: Best avoided.
    need-kept-fridge:
      target: Tem de ficar no frigorífico?
      english: Does it need to be kept in the fridge?
      responses:
        - target: Sim, depois de aberto.
          meaning: Yes, once opened.
        - target: Basta um sítio fresco.
          meaning: A cool place is enough.
    pregnant-take:
      intent: ask_safe_in_pregnancy
      target: Estou grávida, posso tomar?
      english: I’m pregnant; can I take it?
      responses:
        - target: De quantas semanas?
          meaning: How many weeks?
          answers:
            - target: De {weeks}.
              english: '{weeks}.'
              slots: {weeks: week_count}
            - target: Não tenho a certeza.
              english: I’m not sure.
        - target: Esse não, fale com o médico.
          meaning: Not that one; speak to a doctor.
    ask-safe-breastfeeding:
      intent: ask_safe_breastfeeding
      target: Estou a amamentar, posso tomar isto?
      english: I’m breastfeeding; can I take this?
      responses:
        - target: Vou confirmar no folheto.
          meaning: I’ll check the leaflet.
        - target: Este não, dou-lhe outro.
          meaning: Not this one; I’ll give you another.
        - target: Pode tomar.
          meaning: You can take it.
    ask-drug-interaction:
      intent: ask_drug_interaction
      target: Posso tomar isto juntamente com {medicine}?
      english: Can I take this with {medicine}?
      slots: {medicine: regular_medicine=warfarin}
      responses:
        - target: Vou verificar as interações.
          meaning: I’ll check the interactions.
        - target: Não tome sem falar com um médico.
          meaning: Don’t take it without speaking to a doctor.
        - target: Pode, não há interação.
          meaning: You can; there’s no interaction.
    ask-child-suitable:
      intent: ask_child_suitable
      target: Isto é indicado para uma criança de {age}?
      english: Is this suitable for a child aged {age}?
      slots: {age: child_age}
      responses:
        - target: Este é só para adultos.
          meaning: This one is for adults only.
        - target: Quanto pesa a criança?
          meaning: How much does the child weigh?
          answers:
            - target: Pesa {weight}.
              english: The child weighs {weight}.
              slots: {weight: body_weight}
            - target: Não tenho a certeza.
              english: I’m not sure.
  Supplies:
    blister-plasters:
      intent: ask_blister_plasters
      target: Tem pensos para bolhas?
      english: Do you have blister plasters?
      responses:
        - target: Para o calcanhar?
          meaning: For the heel?
          answers:
            - target: Sim, para o calcanhar.
              english: Yes, for the heel.
            - target: Para os dedos.
              english: For the toes.
        - target: Só pensos normais.
          meaning: Only ordinary plasters.
    factor-fifty-sunscreen:
      target: Queria um protetor solar fator cinquenta.
      english: I’d like a factor fifty sunscreen.
      responses:
        - target: Para adulto ou criança?
          meaning: For an adult or a child?
          answers:
            - target: Para adulto.
              english: For an adult.
            - target: Para criança.
              english: For a child.
        - target: Este resiste à água.
          meaning: This one is water-resistant.
    need-travel-sickness-tablets:
      target: Preciso de comprimidos para o enjoo.
      english: I need travel-sickness tablets.
      responses:
        - target: Tenho estes, mas dão sono.
          meaning: I have these, but they make you drowsy.
        - target: Vai conduzir?
          meaning: Will you be driving?
          answers:
            - target: Vou, sim.
              english: Yes, I will.
            - target: Não.
              english: No.
    something-hay-fever:
      target: Tem algo para a alergia ao pólen?
      english: Do you have something for hay fever?
      responses:
        - target: Comprimidos ou gotas?
          meaning: Tablets or drops?
          answers:
            - target: Comprimidos.
              english: Tablets.
            - target: Gotas.
              english: Drops.
        - target: Este dá menos sono.
          meaning: This one is less drowsy.
    sell-contact-lens-solution:
      target: Vendem líquido para lentes de contacto?
      english: Do you sell contact lens solution?
      responses:
        - target: Temos o frasco de viagem.
          meaning: We have the travel bottle.
        - target: Só na ótica.
          meaning: Only at the optician’s.
    where-tampons-sanitary-towels:
      target: Onde estão os tampões e os pensos higiénicos?
      english: Where are the tampons and sanitary towels?
      responses:
        - target: Na prateleira de baixo.
          meaning: On the bottom shelf.
        - target: Eu vou buscar.
          meaning: I’ll get them.
    box-condoms:
      target: Uma caixa de preservativos, por favor.
      english: A box of condoms, please.
      responses:
        - target: De seis ou de doze?
          meaning: Six or twelve?
          answers:
            - target: De seis.
              english: Six.
            - target: De doze.
              english: Twelve.
        - target: Estão atrás de si.
          meaning: They’re behind you.
    ask-toiletry:
      intent: ask_toiletry
      target: Procuro {item}.
      english: I’m looking for {item}.
      slots: {item: toiletry}
      responses:
        - target: Veja naquela prateleira.
          meaning: Look on that shelf.
        - target: De momento não temos.
          meaning: We’re out of stock at the moment.
  Further help:
    take-blood-pressure:
      target: Podem medir-me a tensão?
      english: Can you take my blood pressure?
      responses:
        - target: Sente-se cinco minutos primeiro.
          meaning: Sit for five minutes first.
        - target: O aparelho está avariado.
          meaning: The monitor is broken.
    think-should-see-doctor:
      target: Acha que devo ir ao médico?
      english: Do you think I should see a doctor?
      responses:
        - target: Sim, ainda hoje.
          meaning: Yes, today.
        - target: Se não melhorar em dois dias.
          meaning: If it’s no better in two days.
    need-receipt-insurance:
      target: Preciso do recibo para o seguro.
      english: I need the receipt for my insurance.
      responses:
        - target: Ponho o seu nome?
          meaning: Shall I put your name on it?
          answers:
            - target: Sim, em nome de {name}.
              english: Yes, in the name of {name}.
              slots: {name: surname}
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
        - target: Vai dentro do saco.
          meaning: It’s in the bag.
