note: >-
  Shake hands on meeting; among friends, women are greeted with a kiss on each cheek. Use “o senhor” or “a senhora” with older people, since
  “você” can sound blunt. Food, football and someone’s home town are easy subjects.
sections:
  Meeting:
    ask-how-are-you:
      intent: ask_how_are_you
      target: Como está?
      english: How are you?
      responses:
        - target: Estou bem. E consigo, tudo bem?
          meaning: I’m well. And is all well with you?
          answers:
            - target: Tudo ótimo.
              english: All great.
            - target: Mais ou menos.
              english: So-so.
        - target: Cá se vai andando.
          meaning: Oh, getting by.
    say-fine-thanks:
      intent: say_fine_thanks
      target: Tudo bem, obrigado. E consigo?
      feminineForm: Tudo bem, obrigada. E consigo?
      english: Fine, thanks. And you?
      responses:
        - target: Tudo bem, felizmente.
          meaning: All fine, happily.
        - target: Não me posso queixar.
          meaning: I can’t complain.
    introduce-self:
      intent: introduce_self
      target: Chamo-me {name}.
      english: My name is {name}.
      slots: {name: first_name}
      responses:
        - target: Muito prazer, eu sou a Marta.
          meaning: Pleased to meet you; I’m Marta.
        - target: Como se escreve?
          meaning: How do you spell it?
          answers:
            - target: Vou escrever.
              english: I’ll write it down.
            - target: Escreve-se como se diz.
              english: It’s spelt as it sounds.
    ask-name:
      intent: ask_name
      target: Qual é o seu nome?
      english: What’s your name?
      responses:
        - target: Rui. E o seu?
          meaning: Rui. And yours?
          answers:
            - target: Chamo-me {name}.
              english: My name is {name}.
              slots: {name: first_name}
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Sou a Teresa.
          meaning: I’m Teresa.
    say-pleased-to-meet:
      intent: say_pleased_to_meet
      target: Muito prazer.
      english: Nice to meet you.
      responses:
        - target: Igualmente.
          meaning: Likewise.
        - target: O prazer é meu.
          meaning: The pleasure is mine.
    state-origin:
      intent: state_origin
      target: Sou {country}.
      english: I’m {country}.
      slots: {country: from_country}
      responses:
        - target: Tenho lá família.
          meaning: I have family there.
        - target: Nunca lá fui.
          meaning: I’ve never been there.
    ask-origin:
      intent: ask_origin
      target: De que terra é?
      english: Where are you from?
      responses:
        - target: Sou mesmo daqui.
          meaning: I’m from right here.
        - target: De uma aldeia do norte.
          meaning: From a village in the north.
    ask-join:
      intent: ask_join
      target: Posso juntar-me a vocês?
      english: May I join you?
      responses:
        - target: Claro, com muito prazer!
          meaning: Of course, with pleasure!
        - target: Desculpe, estamos à espera de uns amigos.
          meaning: Sorry, we’re waiting for some friends.
    state-meeting-appointment:
      intent: state_meeting_appointment
      target: Tenho uma reunião marcada com esta pessoa.
      english: I have an appointment with this person.
      responses:
        - target: Qual é o seu nome?
          meaning: What’s your name?
          answers:
            - target: Chamo-me {name}.
              english: My name is {name}.
              slots: {name: surname}
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Aguarde um momento, vou avisar.
          meaning: Wait a moment; I’ll let them know.
  About you:
    what-do-you-do:
      speakerRole: staff
      target: Em que trabalha?
      english: What work do you do?
      responses:
        - target: Trabalho num escritório.
          meaning: I work in an office.
        - target: Sou estudante.
          meaning: I’m a student.
        - target: Estou reformado.
          feminineForm: Estou reformada.
          meaning: I’m retired.
    have-children:
      speakerRole: staff
      target: Tem filhos?
      english: Do you have children?
      responses:
        - target: Tenho, sim.
          meaning: Yes, I do.
        - target: Não tenho.
          meaning: I don’t.
    state-age:
      intent: state_age
      target: Tenho {age}.
      english: I’m {age} years old.
      slots: {age: age}
      responses:
        - target: Não parece!
          meaning: You don’t look it!
        - target: Somos quase da mesma idade.
          meaning: We’re almost the same age.
    introduce-partner:
      intent: introduce_partner
      target: Apresento-lhe a minha cara-metade.
      english: This is my other half.
      responses:
        - target: Muito gosto.
          meaning: Delighted.
        - target: Sejam bem-vindos.
          meaning: Welcome to you both.
    state-with-family:
      intent: state_with_family
      target: Estou cá com a minha família.
      english: I’m here with my family.
      responses:
        - target: Aproveitem bem.
          meaning: Make the most of it.
        - target: Quantos são?
          meaning: How many of you are there?
          answers:
            - target: Somos {count}.
              english: There are {count} of us.
              slots: {count: group_size=4}
            - target: Somos muitos!
              english: There are lots of us!
    ask-occupation:
      intent: ask_occupation
      target: Qual é a sua profissão?
      english: What do you do for a living?
      responses:
        - target: Sou professora.
          meaning: I’m a teacher.
        - target: Já me reformei.
          meaning: I’ve retired.
  The trip:
    enjoying-portugal:
      speakerRole: staff
      target: Está a gostar de Portugal?
      english: Are you enjoying Portugal?
      responses:
        - target: Muito, sobretudo da comida.
          meaning: Very much, especially the food.
        - target: Acabei de chegar.
          meaning: I’ve only just arrived.
    state-first-visit:
      intent: state_first_visit
      target: É a primeira vez que cá venho.
      english: It’s my first time here.
      responses:
        - target: E não vai ser a última!
          meaning: And it won’t be the last!
        - target: Quanto tempo fica?
          meaning: How long are you staying?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration=one_week}
            - target: Vou-me embora {day}.
              english: I leave {day}.
              slots: {day: on_day}
    praise-place:
      intent: praise_place
      target: Adoro este sítio.
      english: I love it here.
      responses:
        - target: Que bom ouvir isso.
          meaning: That’s good to hear.
        - target: Tem de voltar na primavera.
          meaning: You must come back in spring.
    remark-weather:
      intent: remark_weather
      target: Que dia tão bonito!
      english: What a lovely day!
      responses:
        - target: Está mesmo agradável.
          meaning: It’s really pleasant.
        - target: Aproveite, que amanhã chove.
          meaning: Enjoy it; it’ll rain tomorrow.
    which-football-club:
      target: Qual é o seu clube?
      english: Which team do you support?
      responses:
        - target: O da minha terra.
          meaning: My home town’s.
        - target: Não ligo a futebol.
          meaning: I don’t follow football.
  Plans:
    join-for-coffee:
      speakerRole: staff
      target: Quer vir tomar um café?
      english: Would you like to come for a coffee?
      responses:
        - target: Quero, vamos!
          meaning: Yes, let’s go!
        - target: Hoje não posso, fica para a próxima.
          meaning: I can’t today; another time.
    accept-invitation:
      intent: accept_invitation
      target: Com todo o gosto!
      english: I’d love to!
      responses:
        - target: Então está combinado.
          meaning: That’s settled, then.
        - target: Ótimo, eu é que pago.
          meaning: Great, it’s on me.
    decline-interest:
      intent: decline_interest
      target: Não estou interessado, obrigado.
      feminineForm: Não estou interessada, obrigada.
      english: I’m not interested, thank you.
      responses:
        - target: Não há problema.
          meaning: No problem.
        - target: Desculpe o incómodo.
          meaning: Sorry to bother you.
    suggest-meeting:
      intent: suggest_meeting
      target: Encontramo-nos {day}, {time}?
      english: Shall we meet {day} {time}?
      slots: {day: on_day, time: at_time=19:00}
      responses:
        - target: Combinado. Onde?
          meaning: Agreed. Where?
          answers:
            - target: Aqui mesmo.
              english: Right here.
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
        - target: A essa hora não posso.
          meaning: I can’t at that time.
    ask-keep-in-touch:
      intent: ask_keep_in_touch
      target: Vamos manter o contacto?
      english: Shall we keep in touch?
      responses:
        - target: Claro, aponte o meu número.
          meaning: Of course, take down my number.
        - target: Dê-me o seu, eu escrevo-lhe.
          meaning: Give me yours; I’ll write to you.
    say-happy-birthday:
      intent: say_happy_birthday
      target: Parabéns, feliz aniversário!
      english: Happy birthday!
      responses:
        - target: Que simpatia!
          meaning: How kind!
        - target: Coma uma fatia de bolo!
          meaning: Have a slice of cake!
    wish-good-day:
      intent: wish_good_day
      target: Tenha um bom dia!
      english: Have a nice day!
      responses:
        - target: Para si também.
          meaning: You too.
        - target: Continuação de boas férias.
          meaning: Enjoy the rest of your holiday.
    offer-to-pay:
      intent: offer_to_pay
      target: Pago eu.
      english: It’s on me.
      responses:
        - target: É muito amável!
          meaning: That’s very kind of you!
        - target: Está bem, mas para a próxima pago eu.
          meaning: All right, but I’m paying next time.
    ask-reschedule:
      intent: ask_reschedule
      target: Podemos combinar para outra hora?
      english: Could we meet at another time?
      responses:
        - target: Claro, a que horas lhe dá jeito?
          meaning: Of course, what time suits you?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: at_time}
            - target: Tanto faz.
              english: I don’t mind.
        - target: A outra hora não posso.
          meaning: I can’t make any other time.
