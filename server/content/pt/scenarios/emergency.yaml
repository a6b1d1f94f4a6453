note: >-
  Call 112 for an ambulance, the police or the fire brigade, and say where you are first. For health advice that is not an emergency, ring
  SNS 24 on 808 24 24 24. Hospital emergency departments are signed “Urgência”.
sections:
  Getting help:
    help:
      intent: shout_help
      target: Socorro!
      english: Help!
      responses:
        - target: O que aconteceu?
          meaning: What happened?
          answers:
            - target: Há uma pessoa ferida.
              english: Someone is hurt.
            - target: Atacaram-me.
              english: I’ve been attacked.
            - target: Sinto-me muito mal.
              english: I feel very ill.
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
          answers:
            - target: Que precisamos de uma ambulância.
              english: That we need an ambulance.
            - target: Que precisamos da polícia.
              english: That we need the police.
            - target: Que há um incêndio.
              english: That there’s a fire.
    call-ambulance:
      intent: call_ambulance
      target: Chame uma ambulância!
      english: Call an ambulance!
      responses:
        - target: Já vem a caminho.
          meaning: It’s on its way.
        - target: Quem está ferido?
          meaning: Who’s hurt?
          answers:
            - target: Sou eu.
              english: I am.
            - target: Um adulto.
              english: An adult.
            - target: Uma criança.
              english: A child.
    call-police:
      intent: call_police
      target: Chame a polícia!
      english: Call the police!
      responses:
        - target: Vou chamar, fique aqui.
          meaning: I will; stay here.
        - target: Está em perigo?
          meaning: Are you in danger?
          answers:
            - target: Sim, depressa!
              english: Yes, quickly!
            - target: Agora já não.
              english: Not any more.
    fire-call-fire-brigade:
      intent: report_fire
      target: Fogo! Chamem os bombeiros!
      english: Fire! Call the fire brigade!
      responses:
        - target: Saiam todos!
          meaning: Everybody out!
        - target: Está alguém lá dentro?
          meaning: Is anyone inside?
          answers:
            - target: Sim, há gente lá dentro!
              english: Yes, there are people inside!
            - target: Já saíram todos.
              english: Everyone is out.
            - target: Não sei.
              english: I don’t know.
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
          answers:
            - target: Sim, há feridos.
              english: Yes, people are injured.
            - target: Não há feridos.
              english: Nobody is injured.
        - target: Em que estrada?
          meaning: On which road?
          answers:
            - target: Na estrada {city}.
              english: On the road {city}.
              slots: {city: road_destination}
            - target: Não sei.
              english: I don’t know.
    someone-drowning:
      intent: report_drowning
      target: Está alguém a afogar-se!
      english: Someone is drowning!
      responses:
        - target: Onde? Aponte!
          meaning: Where? Point!
          answers:
            - target: Ali!
              english: There!
            - target: Ao pé das rochas!
              english: By the rocks!
        - target: Não entre na água!
          meaning: Don’t go in the water!
    state-emergency-location:
      intent: state_emergency_location
      target: Venham a {address}.
      english: Come to {address}.
      slots: {address: address}
      responses:
        - target: A ajuda vai a caminho.
          meaning: Help is on its way.
        - target: Tem algum ponto de referência?
          meaning: Is there a landmark?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
            - target: Não sei.
              english: I don’t know.
    report-accident:
      intent: report_accident
      target: Houve um acidente. Há uma pessoa ferida.
      english: There’s been an accident. Someone is hurt.
      responses:
        - target: Não mexa na pessoa, vou pedir ajuda.
          meaning: Don’t move them; I’ll get help.
        - target: Está consciente?
          meaning: Are they conscious?
          answers:
            - target: Está consciente.
              english: They’re conscious.
            - target: Está inconsciente.
              english: They’re unconscious.
    may-use-phone-urgent:
      intent: ask_use_phone
      target: Posso usar o seu telefone? É urgente.
      english: May I use your phone? It’s urgent.
      responses:
        - target: Tome.
          meaning: Here.
        - target: Diga o número, eu ligo.
          meaning: Tell me the number, I’ll dial.
  Life in danger:
    report-not-breathing:
      intent: report_not_breathing
      target: Há uma pessoa que não respira!
      english: Someone isn’t breathing!
      responses:
        - target: Vou ligar para o cento e doze.
          meaning: I’m calling 112.
        - target: Comece já as compressões no peito!
          meaning: Start chest compressions now!
    ask-defibrillator:
      intent: ask_defibrillator
      target: Tragam um desfibrilhador!
      english: Get a defibrillator!
      responses:
        - target: Vou buscar!
          meaning: I’ll get it!
        - target: Não há nenhum, continue as compressões!
          meaning: There isn’t one; keep up the compressions!
    report-choking:
      intent: report_choking
      target: Há uma pessoa engasgada!
      english: Someone is choking!
      responses:
        - target: Vou ligar para o cento e doze.
          meaning: I’m calling 112.
        - target: Consegue tossir?
          meaning: Can they cough?
          answers:
            - target: Consegue tossir.
              english: They can cough.
            - target: Não consegue tossir nem respirar!
              english: They can’t cough or breathe!
    report-unconscious:
      intent: report_unconscious
      target: Há uma pessoa inconsciente.
      english: Someone is unconscious.
      responses:
        - target: Vou ligar para o cento e doze.
          meaning: I’m calling 112.
        - target: Está a respirar?
          meaning: Are they breathing?
          answers:
            - target: Sim, respira.
              english: Yes, they’re breathing.
            - target: Não respira!
              english: They’re not breathing!
    report-seizure:
      intent: report_seizure
      target: Há uma pessoa a ter uma convulsão.
      english: Someone is having a seizure.
      responses:
        - target: Proteja-lhe a cabeça e não lhe prenda os movimentos.
          meaning: Protect their head and don’t hold them down.
        - target: Quando começou?
          meaning: When did it start?
          answers:
            - target: Agora mesmo.
              english: Just now.
            - target: Há {minutes}.
              english: '{minutes} ago.'
              slots: {minutes: minute_count=5}
    report-anaphylaxis:
      intent: report_anaphylaxis
      target: É uma reação alérgica grave. Precisamos de adrenalina.
      english: It’s a severe allergic reaction. We need adrenaline.
      responses:
        - target: Vou ligar para o cento e doze.
          meaning: I’m calling 112.
        - target: Tem uma caneta de adrenalina?
          meaning: Do you have an adrenaline pen?
          answers:
            - target: Sim, está na mala.
              english: Yes, it’s in the bag.
            - target: Não tenho. Chame uma ambulância!
              english: I don’t have one. Call an ambulance!
    report-heavy-bleeding:
      intent: report_heavy_bleeding
      target: Há uma pessoa a perder muito sangue.
      english: Someone is bleeding heavily.
      responses:
        - target: Carregue na ferida com força.
          meaning: Press hard on the wound.
        - target: Vou ligar para o cento e doze.
          meaning: I’m calling 112.
    report-poisoning:
      intent: report_poisoning
      target: Uma criança engoliu uma substância tóxica.
      english: A child has swallowed something poisonous.
      responses:
        - target: Não a faça vomitar, vou ligar para o cento e doze.
          meaning: Don’t make the child vomit; I’m calling 112.
        - target: O que engoliu?
          meaning: What was swallowed?
          answers:
            - target: Isto, aqui está a embalagem.
              english: This; here’s the packet.
            - target: Comprimidos.
              english: Tablets.
            - target: Não sei.
              english: I don’t know.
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
    severe-allergic-reaction:
      target: É uma reação alérgica grave.
      english: It’s a severe allergic reaction.
      responses:
        - target: Tem caneta de adrenalina?
          meaning: Is there an adrenaline pen?
          answers:
            - target: Sim, está na mala.
              english: Yes, it’s in the bag.
            - target: Não tenho. Chame uma ambulância!
              english: I don’t have one. Call an ambulance!
        - target: Vou pedir uma ambulância.
          meaning: I’m calling for an ambulance.
    bleeding-heavily:
      target: Está a sangrar muito.
      english: It’s bleeding heavily.
      responses:
        - target: Faça pressão na ferida.
          meaning: Press on the wound.
        - target: Use esta toalha.
          meaning: Use this towel.
  Medical:
    severe-chest-pain:
      intent: report_chest_pain
      target: Tenho uma dor forte no peito.
      english: I have severe chest pain.
      responses:
        - target: Sente-se, vou chamar a ambulância.
          meaning: Sit down, I’m calling an ambulance.
        - target: Quando começou?
          meaning: When did it start?
          answers:
            - target: Agora mesmo.
              english: Just now.
            - target: Há {time}.
              english: '{time} ago.'
              slots: {time: elapsed_time=one_hour}
    cant-breathe:
      intent: report_cannot_breathe
      target: Não consigo respirar.
      english: I can’t breathe.
      responses:
        - target: Tem a bomba da asma?
          meaning: Do you have your inhaler?
          answers:
            - target: Está na minha mala.
              english: It’s in my bag.
            - target: Não a tenho comigo.
              english: I don’t have it with me.
            - target: Não tenho asma.
              english: I don’t have asthma.
        - target: Vou ligar para o cento e doze.
          meaning: I’m calling 112.
    adrenaline-pen-bag:
      intent: locate_adrenaline_pen
      target: A caneta de adrenalina está na minha mala.
      english: The adrenaline pen is in my bag.
      responses:
        - target: Já a tenho.
          meaning: I’ve got it.
        - target: É na coxa?
          meaning: Does it go in the thigh?
          answers:
            - target: Sim, na parte de fora da coxa.
              english: Yes, in the outer thigh.
            - target: Dê-ma, eu faço.
              english: Give it to me; I’ll do it.
    think-stroke:
      intent: report_stroke
      target: Acho que é um acidente vascular cerebral.
      english: I think it’s a stroke.
      responses:
        - target: A que horas começou?
          meaning: What time did it start?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: around_time}
            - target: Agora mesmo.
              english: Just now.
            - target: Não sei.
              english: I don’t know.
        - target: Consegue falar?
          meaning: Can the person speak?
          answers:
            - target: Fala com dificuldade.
              english: They speak with difficulty.
            - target: Não consegue falar.
              english: They can’t speak.
            - target: Fala normalmente.
              english: They speak normally.
    diabetes-need-sugar:
      target: Tenho diabetes, preciso de açúcar.
      english: I have diabetes; I need sugar.
      responses:
        - target: Beba este sumo.
          meaning: Drink this juice.
        - target: Quer que chame ajuda?
          meaning: Shall I call for help?
          answers:
            - target: Sim, depressa!
              english: Yes, quickly!
            - target: Não é preciso, o açúcar chega.
              english: There’s no need; the sugar is enough.
    where-emergency-department:
      intent: ask_emergency_department
      target: Onde são as urgências?
      english: Where’s the emergency department?
      responses:
        - target: No hospital, a cinco minutos.
          meaning: At the hospital, five minutes away.
        - target: É longe, chamo uma ambulância?
          meaning: It’s far; shall I call an ambulance?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Prefiro um táxi.
              english: I’d prefer a taxi.
    health-card-insurance:
      speakerRole: staff
      target: Tem cartão de saúde ou seguro?
      english: Do you have a health card or insurance?
      responses:
        - target: Tenho este cartão.
          meaning: I have this card.
        - target: Tenho seguro de viagem.
          meaning: I have travel insurance.
    need-doctor:
      intent: need_doctor
      target: Preciso de um médico.
      english: I need a doctor.
      responses:
        - target: Há um centro de saúde aqui perto.
          meaning: There’s a health centre nearby.
        - target: Quer que chame uma ambulância?
          meaning: Shall I call an ambulance?
          answers:
            - target: Sim, depressa!
              english: Yes, quickly!
            - target: Não é preciso, vou de táxi.
              english: There’s no need; I’ll go by taxi.
    report-asthma-attack:
      intent: report_asthma_attack
      target: Estou com um ataque de asma. Preciso do meu inalador.
      english: I’m having an asthma attack. I need my inhaler.
      responses:
        - target: Vou ligar para o cento e doze.
          meaning: I’m calling 112.
        - target: Onde está o inalador?
          meaning: Where’s the inhaler?
          answers:
            - target: Na minha mala.
              english: In my bag.
            - target: Não o tenho comigo.
              english: I don’t have it with me.
    report-low-blood-sugar:
      intent: report_low_blood_sugar
      target: Tenho diabetes e estou com o açúcar baixo. Preciso de açúcar.
      english: I have diabetes and my blood sugar is low. I need sugar.
      responses:
        - target: Tome, é água com açúcar.
          meaning: Here, it’s sugared water.
        - target: Sente-se, vou buscar um sumo.
          meaning: Sit down; I’ll get a juice.
    report-fall:
      intent: report_fall
      target: Caí e não me consigo levantar.
      english: I’ve fallen and can’t get up.
      responses:
        - target: Não se mexa, vou pedir ajuda.
          meaning: Don’t move; I’ll get help.
        - target: Bateu com a cabeça?
          meaning: Did you hit your head?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
            - target: Não tenho a certeza.
              english: I’m not sure.
    report-pregnancy-emergency:
      intent: report_pregnancy_emergency
      target: Estou grávida e preciso de ajuda urgente.
      english: I’m pregnant and need urgent help.
      responses:
        - target: Vou ligar para o cento e doze.
          meaning: I’m calling 112.
        - target: O que sente?
          meaning: What’s wrong?
          answers:
            - target: Estou a perder sangue.
              english: I’m bleeding.
            - target: Rebentaram-me as águas.
              english: My waters have broken.
            - target: Tenho dores fortes.
              english: I’m in severe pain.
  Danger and missing people:
    leave-alone:
      intent: say_leave_me_alone
      target: Deixe-me em paz!
      english: Leave me alone!
      responses:
        - target: Já me vou embora.
          meaning: I’m going.
        - target: Precisa de ajuda?
          meaning: Do you need help?
          answers:
            - target: Sim, chame a polícia.
              english: Yes, call the police.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    being-followed:
      intent: report_being_followed
      target: Estão a seguir-me.
      english: I’m being followed.
      responses:
        - target: Entre aqui.
          meaning: Come in here.
        - target: Vou chamar a polícia.
          meaning: I’ll call the police.
    been-assaulted:
      intent: report_assault
      target: Fui agredido.
      feminineForm: Fui agredida.
      english: I’ve been assaulted.
      responses:
        - target: Aqui está em segurança.
          meaning: You’re safe here.
        - target: Precisa de um médico?
          meaning: Do you need a doctor?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Só preciso da polícia.
              english: I only need the police.
    daughter-missing:
      intent: report_missing_daughter
      target: A minha filha desapareceu.
      english: My daughter is missing.
      responses:
        - target: Como está vestida?
          meaning: What is she wearing?
          answers:
            - target: Está vestida de {colour}.
              english: She’s dressed in {colour}.
              slots: {colour: colour}
            - target: Vou mostrar uma fotografia.
              english: I’ll show you a photo.
        - target: Tem uma fotografia?
          meaning: Do you have a photo?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não tenho.
              english: I don’t have one.
    report-missing-son:
      intent: report_missing_son
      target: Não encontro o meu filho.
      english: I can’t find my son.
      responses:
        - target: Que idade tem ele?
          meaning: How old is he?
          answers:
            - target: Tem {age}.
              english: He’s {age}.
              slots: {age: child_age=6}
            - target: É adulto.
              english: He’s an adult.
        - target: Onde o viu pela última vez?
          meaning: Where did you last see him?
          answers:
            - target: Aqui mesmo.
              english: Right here.
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
    say-do-not-touch:
      intent: say_do_not_touch
      target: Não me toque!
      english: Don’t touch me!
      responses:
        - target: Desculpe.
          meaning: Sorry.
        - target: Venha para aqui, eu chamo a polícia.
          meaning: Come over here; I’ll call the police.
    shout-thief:
      intent: shout_thief
      target: Agarra, que é ladrão!
      english: Stop, thief!
      responses:
        - target: Vou chamar a polícia!
          meaning: I’ll call the police!
        - target: Para onde fugiu?
          meaning: Which way did they run?
          answers:
            - target: Por ali!
              english: That way!
            - target: Não vi.
              english: I didn’t see.
    shout-warning:
      intent: shout_warning
      target: Cuidado!
      english: Look out!
      responses:
        - target: Foi por pouco!
          meaning: That was close!
        - target: Já vi, está tudo bem.
          meaning: I’ve seen it; it’s all right.
    ask-person-ok:
      intent: ask_person_ok
      target: Está bem? Precisa de ajuda?
      english: Are you all right? Do you need help?
      responses:
        - target: Estou bem, não foi nada.
          meaning: I’m fine, it was nothing.
        - target: Chame uma ambulância, por favor.
          meaning: Please call an ambulance.
    ask-evacuation-route:
      intent: ask_evacuation_route
      target: Temos de sair daqui? Para onde devemos ir?
      english: Do we need to evacuate? Where should we go?
      responses:
        - target: Sim, já! Venham comigo.
          meaning: Yes, now! Come with me.
        - target: Não, fiquem onde estão.
          meaning: No, stay where you are.
    ask-stay-for-safety:
      intent: ask_stay_for_safety
      target: Não me sinto em segurança. Posso ficar aqui consigo?
      english: I don’t feel safe. Can I stay here with you?
      responses:
        - target: Claro, fique aqui.
          meaning: Of course, stay here.
        - target: Quer que chame a polícia?
          meaning: Shall I call the police?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Ainda não.
              english: Not yet.
  Police:
    wallet-has-been-stolen:
      intent: report_stolen_item
      target: Roubaram-me {item}.
      english: Someone has stolen {item}.
      slots: {item: belonging}
      responses:
        - target: Onde foi?
          meaning: Where did it happen?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
            - target: No elétrico.
              english: On the tram.
            - target: Não sei.
              english: I don’t know.
        - target: Tem de apresentar queixa na polícia.
          meaning: You need to report it to the police.
    lost-passport:
      intent: report_lost_item
      target: Perdi {item}.
      english: I’ve lost {item}.
      slots: {item: belonging=passport}
      responses:
        - target: Pode participar à polícia.
          meaning: You can report it to the police.
        - target: Pergunte nos perdidos e achados.
          meaning: Ask at lost property.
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
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    contact-embassy:
      intent: contact_embassy
      target: Preciso de contactar a minha embaixada.
      english: I need to contact my embassy.
      responses:
        - target: Eu procuro o número.
          meaning: I’ll look up the number.
        - target: De que país é?
          meaning: Which country are you from?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: from_country}
            - target: Aqui está o meu documento.
              english: Here’s my ID.
