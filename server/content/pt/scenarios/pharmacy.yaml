note: >-
  Look for the green cross, take a numbered ticket and greet the pharmacist. Give a medicine’s generic name,
  and mention allergies and anything else you take. “Constipado” means having a cold. Doses in these replies
  are only examples, so have yours written on the box.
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
      target: Qual é a farmácia de serviço?
      english: Which pharmacy is on duty?
      responses:
        - target: Hoje somos nós.
          meaning: We are today.
        - target: A lista está na porta.
          meaning: The list is on the door.
    talk-private:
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
  Symptoms:
    something-headache:
      target: Tem alguma coisa para a dor de cabeça?
      english: Do you have something for a headache?
      responses:
        - target: Pode tomar paracetamol?
          meaning: Can you take paracetamol?
        - target: Começou de repente?
          meaning: Did it start suddenly?
    sore-throat:
      target: Dói-me a garganta.
      english: I have a sore throat.
      responses:
        - target: Leve estas pastilhas.
          meaning: Take these lozenges.
        - target: Custa-lhe engolir?
          meaning: Is it hard to swallow?
    i-have-a-cold:
      target: Estou constipado.
      feminineForm: Estou constipada.
      english: I have a cold.
      responses:
        - target: Tem o nariz entupido?
          meaning: Is your nose blocked?
        - target: Mediu a febre?
          meaning: Have you taken your temperature?
    cant-stop-coughing:
      target: Não paro de tossir.
      english: I can’t stop coughing.
      responses:
        - target: É tosse seca?
          meaning: Is it a dry cough?
        - target: Se tem falta de ar, vá ao médico.
          meaning: If you’re short of breath, see a doctor.
    how-long-been:
      speakerRole: staff
      target: Há quanto tempo está assim?
      english: How long have you been like this?
      responses:
        - target: Desde ontem.
          meaning: Since yesterday.
        - target: Há uma semana.
          meaning: For a week.
    son-has-fever:
      target: O meu filho tem febre.
      english: My son has a fever.
      responses:
        - target: Que idade tem e quanto pesa?
          meaning: How old is he and what does he weigh?
        - target: Se é bebé, tem de ir ao médico.
          meaning: If he’s a baby, he must see a doctor.
    i-have-diarrhoea:
      target: Estou com diarreia.
      english: I have diarrhoea.
      responses:
        - target: Beba este soro aos poucos.
          meaning: Sip this rehydration solution.
        - target: Tem febre ou sangue nas fezes?
          meaning: Any fever or blood in your stools?
    i-m-constipated:
      target: Tenho prisão de ventre.
      english: I’m constipated.
      responses:
        - target: Há quantos dias?
          meaning: For how many days?
        - target: Este laxante é suave.
          meaning: This laxative is gentle.
    get-heartburn-after-eating:
      target: Tenho azia depois de comer.
      english: I get heartburn after eating.
      responses:
        - target: Mastigue um destes.
          meaning: Chew one of these.
        - target: Sente dor no peito?
          meaning: Do you have chest pain?
    got-sunburnt:
      target: Apanhei um escaldão.
      english: I’ve got sunburnt.
      responses:
        - target: Ponha este gel e evite o sol.
          meaning: Use this gel and avoid the sun.
        - target: Tem bolhas?
          meaning: Are there blisters?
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
        - target: Ponha gelo e descanse.
          meaning: Ice it and rest.
    burns-when-pee:
      target: Arde quando faço chichi.
      english: It burns when I pee.
      responses:
        - target: Pode ser uma infeção, precisa de consulta.
          meaning: It may be an infection; you need an appointment.
        - target: Tem dores nas costas?
          meaning: Do you have back pain?
    bad-toothache:
      target: Dói-me muito um dente.
      english: I have bad toothache.
      responses:
        - target: Há um dentista nesta rua.
          meaning: There’s a dentist in this street.
        - target: Já tomou alguma coisa?
          meaning: Have you taken anything?
  Medicines:
    allergic-medicine:
      speakerRole: staff
      target: Tem alergia a algum medicamento?
      english: Are you allergic to any medicine?
      responses:
        - target: À penicilina.
          meaning: To penicillin.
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
      target: Isto precisa de receita?
      english: Does this need a prescription?
      responses:
        - target: Não, é de venda livre.
          meaning: No, it’s over the counter.
        - target: Sem receita não posso vender.
          meaning: I can’t sell it without one.
    accept-foreign-prescription:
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
    how-many-times-day:
      target: Quantas vezes por dia devo tomar?
      english: How many times a day should I take it?
      responses:
        - target: De oito em oito horas.
          meaning: Every eight hours.
        - target: Só uma, ao deitar.
          meaning: Just once, at bedtime.
    taken-food:
      target: Toma-se com comida?
      english: Is it taken with food?
      responses:
        - target: Depois das refeições.
          meaning: After meals.
        - target: Não, em jejum.
          meaning: No, on an empty stomach.
    write-dose-box:
      target: Pode escrever a dose na caixa?
      english: Can you write the dose on the box?
      responses:
        - target: Escrevo já.
          meaning: I’ll write it now.
        - target: Ponho uma etiqueta.
          meaning: I’ll put a label on.
    make-drowsy:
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
    pregnant-take:
      target: Estou grávida, posso tomar?
      english: I’m pregnant; can I take it?
      responses:
        - target: De quantas semanas?
          meaning: How many weeks?
        - target: Esse não, fale com o médico.
          meaning: Not that one; speak to a doctor.
    need-kept-fridge:
      target: Tem de ficar no frigorífico?
      english: Does it need to be kept in the fridge?
      responses:
        - target: Sim, depois de aberto.
          meaning: Yes, once opened.
        - target: Basta um sítio fresco.
          meaning: A cool place is enough.
    need-morning-after-pill:
      target: Preciso da pílula do dia seguinte.
      english: I need the morning-after pill.
      responses:
        - target: Há quantas horas foi?
          meaning: How many hours ago was it?
        - target: Vou fazer-lhe umas perguntas.
          meaning: I’ll ask you a few questions.
  Supplies:
    blister-plasters:
      target: Tem pensos para bolhas?
      english: Do you have blister plasters?
      responses:
        - target: Para o calcanhar?
          meaning: For the heel?
        - target: Só pensos normais.
          meaning: Only ordinary plasters.
    factor-fifty-sunscreen:
      target: Queria um protetor solar fator cinquenta.
      english: I’d like a factor fifty sunscreen.
      responses:
        - target: Para adulto ou criança?
          meaning: For an adult or a child?
        - target: Este resiste à água.
          meaning: This one is water-resistant.
    need-travel-sickness-tablets:
      target: Preciso de comprimidos para o enjoo.
      english: I need travel-sickness tablets.
      responses:
        - target: Tome antes da viagem.
          meaning: Take them before the journey.
        - target: Vai conduzir?
          meaning: Will you be driving?
    something-hay-fever:
      target: Tem algo para a alergia ao pólen?
      english: Do you have something for hay fever?
      responses:
        - target: Comprimidos ou gotas?
          meaning: Tablets or drops?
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
        - target: Estão atrás de si.
          meaning: They’re behind you.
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
        - target: Vai dentro do saco.
          meaning: It’s in the bag.
