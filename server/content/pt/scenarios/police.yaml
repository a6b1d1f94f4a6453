note: >-
  The PSP polices the cities and the GNR the countryside and most main roads. Report a theft at an “esquadra” or a GNR “posto”, and ask for
  a copy of the report for your insurer. Carry ID, and do not sign anything that you do not understand. In an emergency, call 112.
sections:
  Reporting:
    what-happened:
      speakerRole: staff
      target: Diga, o que é que se passou?
      english: Go ahead, what happened?
      responses:
        - target: Roubaram-me {item}.
          meaning: Someone has stolen {item}.
          slots: {item: belonging}
        - target: Perdi {item}.
          meaning: I’ve lost {item}.
          slots: {item: belonging=passport}
    ask-police-station:
      intent: ask_police_station
      target: Onde é a esquadra da polícia?
      english: Where’s the police station?
      responses:
        - target: Ao lado da câmara municipal.
          meaning: Next to the town hall.
        - target: Aqui só há o posto da Guarda.
          meaning: There’s only the GNR post here.
    report-theft:
      intent: report_theft
      target: Queria participar um furto.
      english: I’d like to report a theft.
      responses:
        - target: O que é que lhe levaram?
          meaning: What was taken?
          answers:
            - target: Levaram-me {item}.
              english: They took {item}.
              slots: {item: belonging}
            - target: Várias coisas, fiz uma lista.
              english: Several things; I’ve made a list.
        - target: Houve violência ou ameaças?
          meaning: Was there violence or any threat?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
    report-car-break-in:
      intent: report_car_break_in
      target: Assaltaram-me o carro.
      english: My car has been broken into.
      responses:
        - target: Não mexa em nada.
          meaning: Don’t touch anything.
        - target: É um carro alugado?
          meaning: Is it a hire car?
          answers:
            - target: Sim, aqui está o contrato.
              english: Yes, here’s the agreement.
            - target: Não, o carro é meu.
              english: No, the car is mine.
    report-scam:
      intent: report_scam
      target: Fui vítima de uma burla.
      english: I’ve been scammed.
      responses:
        - target: Avise já o seu banco.
          meaning: Tell your bank straight away.
        - target: Quanto pagou?
          meaning: How much did you pay?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: euro_amount=200}
            - target: Está aqui o comprovativo.
              english: Here’s the proof of payment.
    report-sexual-assault:
      intent: report_sexual_assault
      target: Fui vítima de uma agressão sexual.
      english: I’ve been sexually assaulted.
      responses:
        - target: Está em segurança. Vamos para uma sala reservada.
          meaning: You’re safe. Let’s go to a private room.
        - target: Podemos ir consigo ao hospital?
          meaning: May we go with you to hospital?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Primeiro quero ligar a alguém.
              english: I want to call someone first.
    ask-female-officer:
      intent: ask_female_officer
      target: Posso falar com uma mulher polícia?
      english: Could I speak to a female officer?
      responses:
        - target: Claro, vou chamar a minha colega.
          meaning: Of course, I’ll call my colleague.
        - target: Vai demorar um pouco, aguarde aqui.
          meaning: It’ll take a little while; wait here.
    ask-interpreter:
      intent: ask_interpreter
      target: Preciso de um intérprete.
      english: I need an interpreter.
      responses:
        - target: De que língua?
          meaning: For which language?
          answers:
            - target: Inglês.
              english: English.
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Tenho um colega que fala inglês.
          meaning: I have a colleague who speaks English.
    ask-item-handed-in:
      intent: ask_item_handed_in
      target: Alguém entregou aqui {item}?
      english: Has anyone handed in {item}?
      slots: {item: own_item}
      responses:
        - target: Vou ver nos perdidos e achados.
          meaning: I’ll check lost property.
        - target: Ainda não, deixe um contacto.
          meaning: Not yet; leave a contact number.
    report-lost-dog:
      intent: report_lost_dog
      target: O meu cão fugiu. Viu-o?
      english: My dog has run away. Have you seen it?
      responses:
        - target: Como é o cão?
          meaning: What does the dog look like?
          answers:
            - target: Tenho aqui uma fotografia.
              english: I have a photo here.
            - target: É pequeno.
              english: It’s small.
            - target: É grande.
              english: It’s big.
        - target: Não vi. Pergunte no canil municipal.
          meaning: I haven’t. Ask at the council kennels.
    ask-security-cameras:
      intent: ask_security_cameras
      target: Há câmaras de vigilância aqui?
      english: Are there security cameras here?
      responses:
        - target: Há, a polícia pode pedir as imagens.
          meaning: Yes, the police can request the footage.
        - target: Aqui não há.
          meaning: There are none here.
  Details:
    when-and-where:
      speakerRole: staff
      target: Quando e onde foi?
      english: When and where was it?
      responses:
        - target: Foi {day}, {place}.
          meaning: It was {day}, {place}.
          slots: {day: past_day, place: near_place}
        - target: Não sei ao certo.
          meaning: I don’t know exactly.
    state-incident-time:
      intent: state_incident_time
      target: Foi {day}, {time}.
      english: It happened {day} {time}.
      slots: {day: past_day, time: around_time}
      responses:
        - target: Vou tomar nota.
          meaning: I’ll note that down.
        - target: Alguém viu?
          meaning: Did anyone see?
          answers:
            - target: Sim, tenho o contacto.
              english: Yes, I have their number.
            - target: Acho que não.
              english: I don’t think so.
    state-incident-place:
      intent: state_incident_place
      target: Foi {place}.
      english: It happened {place}.
      slots: {place: near_place}
      responses:
        - target: Mostre-me no mapa.
          meaning: Show me on the map.
        - target: Vamos ver se há câmaras.
          meaning: We’ll see if there are cameras.
    describe-item-colour:
      intent: describe_item_colour
      target: É {colour}.
      english: It’s {colour}.
      slots: {colour: colour_description}
      responses:
        - target: De que marca?
          meaning: What make?
          answers:
            - target: Vou escrever.
              english: I’ll write it down.
            - target: Não me lembro.
              english: I can’t remember.
        - target: Tem uma fotografia?
          meaning: Do you have a photo?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não tenho.
              english: I don’t have one.
    state-bag-contents:
      intent: state_bag_contents
      target: Tinha lá dentro {item}.
      english: I had {item} in it.
      slots: {item: portable_item=passport}
      responses:
        - target: Fica registado.
          meaning: That’s recorded.
        - target: E mais alguma coisa?
          meaning: And anything else?
          answers:
            - target: Também {item}.
              english: Also {item}.
              slots: {item: portable_item=cash}
            - target: Mais nada.
              english: Nothing else.
    state-item-value:
      intent: state_item_value
      target: Vale cerca de {amount}.
      english: It’s worth about {amount}.
      slots: {amount: euro_amount=200}
      responses:
        - target: Ponho esse valor no auto.
          meaning: I’ll put that amount in the report.
        - target: Tem a fatura?
          meaning: Do you have the receipt?
          answers:
            - target: Posso enviar depois.
              english: I can send it later.
            - target: Não tenho.
              english: I don’t have one.
    describe-suspect:
      intent: describe_suspect
      target: Era um homem com cerca de {age}.
      english: It was a man of about {age}.
      slots: {age: age}
      responses:
        - target: Alto ou baixo?
          meaning: Tall or short?
          answers:
            - target: Alto.
              english: Tall.
            - target: Baixo.
              english: Short.
            - target: De altura média.
              english: Average height.
        - target: Como estava vestido?
          meaning: What was he wearing?
          answers:
            - target: Estava vestido de {colour}.
              english: He was dressed in {colour}.
              slots: {colour: colour=black}
            - target: Não me lembro.
              english: I can’t remember.
    state-suspect-unseen:
      intent: state_suspect_unseen
      target: Não vi quem foi.
      english: I didn’t see who it was.
      responses:
        - target: A queixa fica contra desconhecidos.
          meaning: The complaint will be against persons unknown.
        - target: Se se lembrar de algo, ligue-nos.
          meaning: If you remember anything, call us.
    read-and-sign:
      speakerRole: staff
      target: Leia o auto e assine aqui.
      english: Read the report and sign here.
      responses:
        - target: Pode traduzir primeiro?
          meaning: Could you translate it first?
        - target: Há aqui um erro.
          meaning: There’s a mistake here.
    ask-police-report-copy:
      intent: ask_police_report_copy
      target: Preciso de uma cópia da participação para o seguro.
      english: I need a copy of the report for my insurance.
      responses:
        - target: Passo-lhe já uma declaração.
          meaning: I’ll issue you a certificate now.
        - target: Pode levantar amanhã.
          meaning: You can collect it tomorrow.
  Paperwork:
    ask-form-help:
      intent: ask_form_help
      target: Pode ajudar-me a preencher este formulário?
      english: Could you help me fill in this form?
      responses:
        - target: Claro, eu ajudo.
          meaning: Of course, I’ll help.
        - target: Vou chamar alguém que fale inglês.
          meaning: I’ll fetch someone who speaks English.
    ask-contact-if-found:
      intent: ask_contact_if_found
      target: Se aparecer, entrem em contacto comigo, por favor.
      english: Please contact me if it’s found.
      responses:
        - target: Qual é o seu contacto?
          meaning: What are your contact details?
          answers:
            - target: Vou escrever.
              english: I’ll write it down.
            - target: Está no telemóvel.
              english: It’s on my phone.
        - target: Sim, nós avisamos.
          meaning: Yes, we’ll let you know.
    ask-passport-photos:
      intent: ask_passport_photos
      target: Onde posso tirar fotografias tipo passe?
      english: Where can I get passport photos?
      responses:
        - target: Há um fotógrafo aqui perto.
          meaning: There’s a photographer near here.
        - target: Tente no centro comercial.
          meaning: Try the shopping centre.
  Being stopped:
    documents-please:
      speakerRole: staff
      target: Os seus documentos, por favor.
      english: Your documents, please.
      responses:
        - target: Aqui estão.
          meaning: Here they are.
        - target: Estão na mala, posso tirá-los?
          meaning: They’re in my bag; may I get them out?
    ask-reason-stopped:
      intent: ask_reason_stopped
      target: Porque é que me mandou parar?
      english: Why have I been stopped?
      responses:
        - target: É uma fiscalização de rotina.
          meaning: It’s a routine check.
        - target: Ia em excesso de velocidade.
          meaning: You were speeding.
    state-passport-at-hotel:
      intent: state_passport_at_hotel
      target: O meu passaporte está no hotel.
      english: My passport is at the hotel.
      responses:
        - target: Vamos consigo buscá-lo.
          meaning: We’ll go with you to get it.
        - target: Tem outro documento com fotografia?
          meaning: Do you have other photo ID?
          answers:
            - target: Tenho a carta de condução.
              english: I have my driving licence.
            - target: Só uma cópia no telemóvel.
              english: Only a copy on my phone.
    ask-fine-amount:
      intent: ask_fine_amount
      target: De quanto é a multa?
      english: How much is the fine?
      responses:
        - target: Cento e vinte euros, a pagar agora.
          meaning: A hundred and twenty euros, payable now.
        - target: Desta vez fica só o aviso.
          meaning: This time it’s just a warning.
    ask-lawyer:
      intent: ask_lawyer
      target: Quero um advogado antes de assinar seja o que for.
      english: I want a lawyer before I sign anything.
      responses:
        - target: Tem esse direito.
          meaning: You have that right.
        - target: Quer que chamemos um?
          meaning: Do you want us to call one?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Quero ligar ao meu consulado.
              english: I want to call my consulate.
