note: >-
  Call 112 for an ambulance, the police or the fire brigade, and say where you are first. For health advice
  that is not an emergency, ring SNS 24 on 808 24 24 24. Hospital emergency departments are signed “Urgência”.
sections:
  Getting help:
    help:
      target: Socorro!
      english: Help!
      responses:
        - target: O que aconteceu?
          meaning: What happened?
        - target: Já vou!
          meaning: I’m coming!
    call:
      target: Ligue para o cento e doze!
      english: Call 112!
      responses:
        - target: Estou a ligar.
          meaning: I’m calling.
        - target: O que lhes digo?
          meaning: What do I tell them?
    call-ambulance:
      target: Chame uma ambulância!
      english: Call an ambulance!
      responses:
        - target: Já vem a caminho.
          meaning: It’s on its way.
        - target: Quem está ferido?
          meaning: Who’s hurt?
    call-police:
      target: Chame a polícia!
      english: Call the police!
      responses:
        - target: Vou chamar, fique aqui.
          meaning: I will; stay here.
        - target: Está em perigo?
          meaning: Are you in danger?
    fire-call-fire-brigade:
      target: Fogo! Chamem os bombeiros!
      english: Fire! Call the fire brigade!
      responses:
        - target: Saiam todos!
          meaning: Everybody out!
        - target: Está alguém lá dentro?
          meaning: Is anyone inside?
    where-are-you:
      speakerRole: staff
      target: Onde é que está?
      english: Where are you?
      responses:
        - target: Vou passar a alguém daqui.
          meaning: I’ll hand you to someone local.
        - target: Não sei, vou ler a placa da rua.
          meaning: I don’t know; I’ll read the street sign.
    need-someone-who-speaks:
      target: Preciso de alguém que fale inglês.
      english: I need someone who speaks English.
      responses:
        - target: Não desligue.
          meaning: Don’t hang up.
        - target: Vou passar a chamada.
          meaning: I’ll transfer the call.
    been-accident:
      target: Houve um acidente.
      english: There’s been an accident.
      responses:
        - target: Há feridos?
          meaning: Is anyone injured?
        - target: Em que estrada?
          meaning: On which road?
    someone-drowning:
      target: Está alguém a afogar-se!
      english: Someone is drowning!
      responses:
        - target: Onde? Aponte!
          meaning: Where? Point!
        - target: Não entre na água!
          meaning: Don’t go in the water!
  Medical:
    person-conscious-breathing:
      speakerRole: staff
      target: A pessoa está consciente e respira?
      english: Is the person conscious and breathing?
      responses:
        - target: Está acordada e respira.
          meaning: Awake and breathing.
        - target: Respira, mas não responde.
          meaning: Breathing, but not responding.
        - target: Não respira.
          meaning: Not breathing.
    defibrillator-here:
      target: Há aqui um desfibrilhador?
      english: Is there a defibrillator here?
      responses:
        - target: Há, vou buscar.
          meaning: Yes, I’ll get it.
        - target: Não há, continue as compressões.
          meaning: No; keep up the compressions.
    severe-chest-pain:
      target: Tenho uma dor forte no peito.
      english: I have severe chest pain.
      responses:
        - target: Sente-se, vou chamar a ambulância.
          meaning: Sit down, I’m calling an ambulance.
        - target: Quando começou?
          meaning: When did it start?
    cant-breathe:
      target: Não consigo respirar.
      english: I can’t breathe.
      responses:
        - target: Tem a bomba da asma?
          meaning: Do you have your inhaler?
        - target: Vou ligar para o cento e doze.
          meaning: I’m calling 112.
    severe-allergic-reaction:
      target: É uma reação alérgica grave.
      english: It’s a severe allergic reaction.
      responses:
        - target: Tem caneta de adrenalina?
          meaning: Is there an adrenaline pen?
        - target: Vou pedir uma ambulância.
          meaning: I’m calling for an ambulance.
    adrenaline-pen-bag:
      target: A caneta de adrenalina está na minha mala.
      english: The adrenaline pen is in my bag.
      responses:
        - target: Já a tenho.
          meaning: I’ve got it.
        - target: É na coxa?
          meaning: Does it go in the thigh?
    think-stroke:
      target: Acho que é um acidente vascular cerebral.
      english: I think it’s a stroke.
      responses:
        - target: A que horas começou?
          meaning: What time did it start?
        - target: Consegue falar?
          meaning: Can the person speak?
    bleeding-heavily:
      target: Está a sangrar muito.
      english: It’s bleeding heavily.
      responses:
        - target: Faça pressão na ferida.
          meaning: Press on the wound.
        - target: Use esta toalha.
          meaning: Use this towel.
    diabetes-need-sugar:
      target: Tenho diabetes, preciso de açúcar.
      english: I have diabetes; I need sugar.
      responses:
        - target: Beba este sumo.
          meaning: Drink this juice.
        - target: Quer que chame ajuda?
          meaning: Shall I call for help?
    where-emergency-department:
      target: Onde são as urgências?
      english: Where’s the emergency department?
      responses:
        - target: No hospital, a cinco minutos.
          meaning: At the hospital, five minutes away.
        - target: É longe, chamo uma ambulância?
          meaning: It’s far; shall I call an ambulance?
    health-card-insurance:
      speakerRole: staff
      target: Tem cartão de saúde ou seguro?
      english: Do you have a health card or insurance?
      responses:
        - target: Tenho este cartão.
          meaning: I have this card.
        - target: Tenho seguro de viagem.
          meaning: I have travel insurance.
  Police:
    wallet-has-been-stolen:
      target: Roubaram-me a carteira.
      english: My wallet has been stolen.
      responses:
        - target: Onde foi?
          meaning: Where did it happen?
        - target: Cancele já os cartões.
          meaning: Cancel your cards now.
    lost-passport:
      target: Perdi o passaporte.
      english: I’ve lost my passport.
      responses:
        - target: Tem de ir à polícia.
          meaning: You must go to the police.
        - target: Contacte o seu consulado.
          meaning: Contact your consulate.
    where-police-station:
      target: Onde fica a esquadra?
      english: Where’s the police station?
      responses:
        - target: Na próxima rua.
          meaning: In the next street.
        - target: Eu vou consigo.
          meaning: I’ll go with you.
    want-report-crime:
      target: Quero apresentar queixa.
      english: I want to report a crime.
      responses:
        - target: Conte-me o que se passou.
          meaning: Tell me what happened.
        - target: Precisa de cópia para o seguro?
          meaning: Do you need a copy for your insurer?
    daughter-missing:
      target: A minha filha desapareceu.
      english: My daughter is missing.
      responses:
        - target: Como está vestida?
          meaning: What is she wearing?
        - target: Tem uma fotografia?
          meaning: Do you have a photo?
    being-followed:
      target: Estão a seguir-me.
      english: I’m being followed.
      responses:
        - target: Entre aqui.
          meaning: Come in here.
        - target: Vou chamar a polícia.
          meaning: I’ll call the police.
    been-assaulted:
      target: Fui agredido.
      feminineForm: Fui agredida.
      english: I’ve been assaulted.
      responses:
        - target: Aqui está em segurança.
          meaning: You’re safe here.
        - target: Precisa de um médico?
          meaning: Do you need a doctor?
    leave-alone:
      target: Deixe-me em paz!
      english: Leave me alone!
      responses:
        - target: Já me vou embora.
          meaning: I’m going.
        - target: Precisa de ajuda?
          meaning: Do you need help?
    may-use-phone-urgent:
      target: Posso usar o seu telefone? É urgente.
      english: May I use your phone? It’s urgent.
      responses:
        - target: Tome.
          meaning: Here.
        - target: Diga o número, eu ligo.
          meaning: Tell me the number, I’ll dial.
