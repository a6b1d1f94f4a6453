note: >-
  Open with “Bom dia” before lunch, “Boa tarde” until dark and “Boa noite” after that. Thanks follow the speaker: a man says “obrigado” and
  a woman “obrigada”. A few words of Portuguese go down far better than Spanish.
sections:
  Greetings:
    good-morning:
      intent: say_good_morning
      target: Bom dia.
      english: Good morning.
      responses:
        - target: Bom dia, como está?
          meaning: Good morning, how are you?
          answers:
            - target: Bem, obrigado.
              feminineForm: Bem, obrigada.
              english: Well, thank you.
            - target: Tudo bem, e consigo?
              english: Fine, and you?
        - target: Bom dia, diga.
          meaning: Good morning, go ahead.
    good-afternoon:
      target: Boa tarde.
      english: Good afternoon.
      responses:
        - target: Boa tarde, faça favor.
          meaning: Good afternoon, how can I help?
          answers:
            - target: Queria uma informação.
              english: I’d like some information.
            - target: Estou só a ver.
              english: I’m just looking.
        - target: Boa tarde, só um momento.
          meaning: Good afternoon, just a moment.
    good-evening-good-night:
      intent: say_good_evening
      target: Boa noite.
      english: Good evening, or good night.
      responses:
        - target: Boa noite, entre.
          meaning: Good evening, come in.
        - target: Boa noite, até amanhã.
          meaning: Good night, see you tomorrow.
    hello-how-things:
      intent: say_hello
      target: Olá, tudo bem?
      english: Hello, how are things?
      responses:
        - target: Tudo, e consigo?
          meaning: Fine, and you?
          answers:
            - target: Também, obrigado.
              feminineForm: Também, obrigada.
              english: Fine too, thank you.
            - target: Mais ou menos.
              english: So-so.
        - target: Vai-se andando.
          meaning: Not too bad.
    what-name:
      target: Como se chama?
      english: What’s your name?
      responses:
        - target: Chamo-me Ana.
          meaning: My name is Ana.
        - target: João, muito prazer.
          meaning: João, pleased to meet you.
    where-from:
      speakerRole: staff
      target: De onde é?
      english: Where are you from?
      responses:
        - target: Sou {country}.
          meaning: I’m {country}.
          slots: {country: from_country=england}
        - target: Venho da Escócia.
          meaning: I come from Scotland.
    goodbye-until-next-time:
      intent: say_goodbye
      target: Adeus, até à próxima.
      english: Goodbye, until next time.
      responses:
        - target: Até breve.
          meaning: See you soon.
        - target: Boa viagem.
          meaning: Have a good trip.
    say-good-night:
      intent: say_good_night
      target: Boa noite, durma bem.
      english: Good night, sleep well.
      responses:
        - target: Igualmente.
          meaning: You too.
        - target: Até amanhã.
          meaning: See you tomorrow.
    informal-goodbye:
      target: Tchau!
      english: Bye!
      responses:
        - target: Tchau, até à próxima!
          meaning: Bye, see you next time!
        - target: Adeus!
          meaning: Goodbye!
    see-you-later:
      target: Até logo!
      english: See you later!
      responses:
        - target: Até logo!
          meaning: See you later!
        - target: Até já!
          meaning: See you in a moment!
    see-you-tomorrow:
      target: Até amanhã!
      english: See you tomorrow!
      responses:
        - target: Até amanhã!
          meaning: See you tomorrow!
        - target: Bom descanso!
          meaning: Have a good rest!
  Courtesy:
    thank-you:
      intent: say_thank_you
      target: Obrigado.
      feminineForm: Obrigada.
      english: Thank you.
      responses:
        - target: De nada.
          meaning: You’re welcome.
        - target: Ora essa.
          meaning: Don’t mention it.
    thank-very-much-help:
      target: Muito obrigado pela ajuda.
      feminineForm: Muito obrigada pela ajuda.
      english: Thank you very much for your help.
      responses:
        - target: Não tem de quê.
          meaning: Not at all.
        - target: Se precisar, diga.
          meaning: Just say if you need anything.
    yes-please:
      intent: say_yes
      target: Sim, por favor.
      english: Yes, please.
      responses:
        - target: Aqui tem.
          meaning: Here you are.
        - target: Quantos quer?
          meaning: How many do you want?
          answers:
            - target: Só um.
              english: Just one.
            - target: Quero {count}.
              english: I’d like {count}.
              slots: {count: number=2}
    no-thank:
      intent: say_no
      target: Não, obrigado.
      feminineForm: Não, obrigada.
      english: No, thank you.
      responses:
        - target: De certeza?
          meaning: Are you sure?
          answers:
            - target: Sim, de certeza.
              english: Yes, I’m sure.
            - target: Afinal, quero.
              english: Actually, I will.
        - target: Está bem.
          meaning: All right.
    excuse-get-attention:
      intent: say_excuse_me
      target: Faz favor!
      english: Excuse me! (to get attention)
      responses:
        - target: Diga.
          meaning: Yes?
          answers:
            - target: Pode ajudar-me?
              english: Can you help me?
            - target: Queria fazer uma pergunta.
              english: I’d like to ask a question.
        - target: Vou já.
          meaning: Coming.
    excuse-get-past:
      intent: ask_get_past
      target: Com licença.
      english: Excuse me. (to get past)
      responses:
        - target: Faça favor.
          meaning: Go ahead.
        - target: Desculpe, passe.
          meaning: Sorry, come through.
    i-m-sorry:
      intent: say_sorry
      target: Peço desculpa.
      english: I’m sorry.
      responses:
        - target: Não faz mal.
          meaning: It doesn’t matter.
        - target: A culpa foi minha.
          meaning: It was my fault.
    say-please:
      intent: say_please
      target: Por favor.
      english: Please.
      responses:
        - target: Com certeza.
          meaning: Certainly.
        - target: Só um instante.
          meaning: Just a second.
    say-welcome:
      intent: say_welcome
      target: De nada.
      english: You’re welcome.
      responses:
        - target: Foi muito amável.
          meaning: That was very kind of you.
        - target: Tenha um bom dia.
          meaning: Have a good day.
    say-ok:
      intent: say_ok
      target: Está bem.
      english: That’s fine.
      responses:
        - target: Então fica combinado.
          meaning: That’s settled, then.
        - target: Ainda bem.
          meaning: Good.
    ask-moment:
      intent: ask_moment
      target: Um momento, por favor.
      english: One moment, please.
      responses:
        - target: Não há pressa.
          meaning: There’s no hurry.
        - target: Atendo outra pessoa entretanto.
          meaning: I’ll serve someone else meanwhile.
    never-mind:
      target: Não faz mal.
      english: It doesn’t matter.
      responses:
        - target: Ainda bem.
          meaning: That’s a relief.
        - target: Mais uma vez, desculpe.
          meaning: Sorry again.
  Understanding:
    speak-english:
      intent: ask_speak_english
      target: Fala inglês?
      english: Do you speak English?
      responses:
        - target: Um bocadinho.
          meaning: A little.
        - target: Não, vou chamar alguém.
          meaning: No, I’ll get someone.
    dont-speak-much-portuguese:
      intent: state_limited_language
      target: Falo pouco português.
      english: I don’t speak much Portuguese.
      responses:
        - target: Eu falo devagar.
          meaning: I’ll speak slowly.
        - target: Prefere em inglês?
          meaning: Would you prefer English?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Prefiro praticar o português.
              english: I’d rather practise my Portuguese.
    didnt-understand:
      intent: say_not_understand
      target: Não percebi.
      english: I didn’t understand.
      responses:
        - target: Eu repito.
          meaning: I’ll repeat it.
        - target: Eu mostro-lhe.
          meaning: I’ll show you.
    slower-please:
      intent: ask_speak_slowly
      target: Mais devagar, por favor.
      english: Slower, please.
      responses:
        - target: Claro, desculpe.
          meaning: Of course, sorry.
        - target: Assim percebe?
          meaning: Do you understand now?
          answers:
            - target: Agora sim.
              english: Now I do.
            - target: Ainda não, pode escrever?
              english: Not yet; could you write it?
    say-again:
      intent: ask_repeat
      target: Pode repetir?
      english: Could you say that again?
      responses:
        - target: Tudo ou só o fim?
          meaning: All of it or just the end?
          answers:
            - target: Tudo, por favor.
              english: All of it, please.
            - target: Só o fim.
              english: Just the end.
        - target: Digo de outra maneira.
          meaning: I’ll put it another way.
    write-down:
      intent: ask_write_down
      target: Escreva, por favor.
      english: Please write it down.
      responses:
        - target: Tem papel?
          meaning: Do you have paper?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Escreva no meu telemóvel.
              english: Type it on my phone.
        - target: Escrevo no seu telemóvel.
          meaning: I’ll type it on your phone.
    what-mean:
      intent: ask_meaning
      target: O que quer dizer isto?
      english: What does this mean?
      responses:
        - target: Quer dizer que está fechado.
          meaning: It means it’s closed.
        - target: Não sei dizer em inglês.
          meaning: I don’t know it in English.
    how-say-portuguese:
      target: Como se diz isto em português?
      english: How do you say this in Portuguese?
      responses:
        - target: Diz-se guardanapo.
          meaning: It’s “guardanapo” (napkin).
        - target: O quê, isto aqui?
          meaning: What, this here?
          answers:
            - target: Sim, isso.
              english: Yes, that.
            - target: Não, aquilo ali.
              english: No, that over there.
    say-not-know:
      intent: say_not_know
      target: Não sei.
      english: I don’t know.
      responses:
        - target: Não faz mal.
          meaning: Never mind.
        - target: Eu pergunto a outra pessoa.
          meaning: I’ll ask someone else.
    ask-type-in-phone:
      intent: ask_type_in_phone
      target: Pode escrever no meu telemóvel?
      english: Could you type it into my phone?
      responses:
        - target: Posso, dê cá.
          meaning: Yes, pass it here.
        - target: Prefiro escrever num papel.
          meaning: I’d rather write it on paper.
    ask-show-how:
      intent: ask_show_how
      target: Pode mostrar-me como se faz?
      english: Could you show me how to do it?
      responses:
        - target: Claro, é assim.
          meaning: Of course, like this.
        - target: Também não sei.
          meaning: I don’t know either.
    ask-speak-louder:
      intent: ask_speak_louder
      target: Pode falar mais alto, por favor?
      english: Could you speak louder, please?
      responses:
        - target: Claro. Assim ouve melhor?
          meaning: Of course. Can you hear better now?
          answers:
            - target: Agora sim.
              english: Yes, now I can.
            - target: Não. Pode escrever?
              english: No. Could you write it down?
        - target: Vamos para ali, há menos barulho.
          meaning: Let’s go over there; it’s less noisy.
  Getting by:
    where-toilet:
      intent: ask_toilet
      target: Onde é a casa de banho?
      english: Where’s the toilet?
      responses:
        - target: Ao fundo, à direita.
          meaning: At the back, on the right.
        - target: É só para clientes.
          meaning: It’s for customers only.
    can-you-help-me:
      intent: ask_help
      target: Pode ajudar-me?
      english: Can you help me?
      responses:
        - target: Do que precisa?
          meaning: What do you need?
          answers:
            - target: Procuro {address}.
              english: I’m looking for {address}.
              slots: {address: address}
            - target: Preciso de fazer uma chamada.
              english: I need to make a call.
        - target: Desculpe, não sou daqui.
          meaning: Sorry, I’m not from here.
    i-m-lost:
      target: Estou perdido.
      feminineForm: Estou perdida.
      english: I’m lost.
      responses:
        - target: Para onde quer ir?
          meaning: Where do you want to go?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: Vou mostrar no mapa.
              english: I’ll show you on the map.
        - target: Tem a morada?
          meaning: Do you have the address?
          answers:
            - target: É {address}.
              english: It’s {address}.
              slots: {address: address}
            - target: Não tenho.
              english: I don’t have it.
    show-map:
      target: Pode mostrar-me no mapa?
      english: Can you show me on the map?
      responses:
        - target: Estamos aqui.
          meaning: We’re here.
        - target: É sempre em frente.
          meaning: It’s straight on.
    can-i-walk-there:
      target: Dá para ir a pé?
      english: Can I walk there?
      responses:
        - target: Dá, mas é a subir.
          meaning: Yes, but it’s uphill.
        - target: Não, é longe.
          meaning: No, it’s far.
    water-drinkable:
      target: Esta água é potável?
      english: Is this water drinkable?
      responses:
        - target: É, pode beber.
          meaning: Yes, you can drink it.
        - target: Dessa não beba.
          meaning: Don’t drink that.
    take-photo:
      target: Pode tirar-nos uma fotografia?
      english: Could you take a photo of us?
      responses:
        - target: Onde carrego?
          meaning: Where do I press?
          answers:
            - target: Aqui, neste botão.
              english: Here, on this button.
            - target: No círculo branco.
              english: On the white circle.
        - target: Juntem-se mais.
          meaning: Move closer together.
    not-interested:
      target: Não estou interessado.
      feminineForm: Não estou interessada.
      english: I’m not interested.
      responses:
        - target: Tudo bem, bom dia.
          meaning: All right, good day.
        - target: Fica para a próxima.
          meaning: Another time, then.
    ask-water-drinkable:
      intent: ask_water_drinkable
      target: Pode-se beber a água da torneira?
      english: Is the tap water safe to drink?
      responses:
        - target: Pode, é potável.
          meaning: Yes, it’s drinking water.
        - target: Aqui não, é de um furo.
          meaning: Not here; it’s from a borehole.
  Requests:
    ask-item-available:
      intent: ask_item_available
      target: Tem isto?
      english: Do you have this?
      responses:
        - target: Temos, vou buscar.
          meaning: We do; I’ll fetch it.
        - target: Não, não temos.
          meaning: No, we don’t.
    ask-permission:
      intent: ask_permission
      target: Posso?
      english: May I?
      responses:
        - target: Pode, à vontade.
          meaning: Yes, go ahead.
        - target: Desculpe, mas não.
          meaning: Sorry, but no.
    ask-booking-needed:
      intent: ask_booking_needed
      target: É preciso reservar?
      english: Do I need to book?
      responses:
        - target: Sim, é melhor.
          meaning: Yes, it’s best to.
        - target: Não, basta aparecer.
          meaning: No, just turn up.
    ask-call-for-me:
      intent: ask_call_for_me
      target: Pode ligar para lá por mim?
      english: Could you phone them for me?
      responses:
        - target: Posso. Tem o número?
          meaning: I can. Do you have the number?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não tenho.
              english: I don’t have one.
        - target: Agora não posso, desculpe.
          meaning: I can’t just now, sorry.
    ask-help-carrying:
      intent: ask_help_carrying
      target: Pode ajudar-me a levar isto?
      english: Could you help me carry this?
      responses:
        - target: Claro, eu ajudo.
          meaning: Of course, I’ll help.
        - target: Desculpe, não posso fazer força.
          meaning: Sorry, I can’t lift things.
    ask-toilet-key:
      intent: ask_toilet_key
      target: É preciso chave ou código para a casa de banho?
      english: Do I need a key or a code for the toilet?
      responses:
        - target: Sim, aqui tem a chave.
          meaning: Yes, here’s the key.
        - target: O código está no talão.
          meaning: The code is on the receipt.
        - target: Não, está aberta.
          meaning: No, it’s open.
  Waiting:
    ask-wait-here:
      intent: ask_wait_here
      target: Posso esperar aqui?
      english: Can I wait here?
      responses:
        - target: Pode, sente-se.
          meaning: You can; take a seat.
        - target: Tem de esperar lá fora.
          meaning: You’ll have to wait outside.
    state-waiting-for-someone:
      intent: state_waiting_for_someone
      target: Estou à espera de uma pessoa.
      english: I’m waiting for someone.
      responses:
        - target: Muito bem, esteja à vontade.
          meaning: That’s fine; make yourself comfortable.
        - target: Quer sentar-se entretanto?
          meaning: Would you like to sit down in the meantime?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    state-returning-shortly:
      intent: state_returning_shortly
      target: Volto já.
      english: I’ll be right back.
      responses:
        - target: Está bem, eu espero.
          meaning: All right, I’ll wait.
        - target: Olhe que estamos quase a fechar.
          meaning: Bear in mind that we’re about to close.
    state-in-hurry:
      intent: state_in_hurry
      target: Estou com pressa.
      english: I’m in a hurry.
      responses:
        - target: É rápido.
          meaning: It’ll be quick.
        - target: Ainda vai demorar um pouco.
          meaning: It’ll take a little longer.
    ask-more-time:
      intent: ask_more_time
      target: Preciso de um pouco mais de tempo.
      english: I need a little more time.
      responses:
        - target: Com calma, não há pressa.
          meaning: Take your time; there’s no hurry.
        - target: Quando quiser, diga.
          meaning: Tell me when you’re ready.
  Paying:
    how-much:
      intent: ask_price
      target: Quanto custa isto?
      english: How much is this?
      responses:
        - target: Cinco euros.
          meaning: Five euros.
        - target: É grátis.
          meaning: It’s free.
    pay-by-card:
      intent: ask_pay_by_card
      target: Posso pagar com cartão?
      english: Can I pay by card?
      responses:
        - target: Pode, é só encostar.
          meaning: Yes, just tap.
        - target: Só em dinheiro.
          meaning: Cash only.
    ask-pay-cash:
      intent: ask_pay_cash
      target: Posso pagar em dinheiro?
      english: Can I pay in cash?
      responses:
        - target: Pode, claro.
          meaning: Yes, of course.
        - target: Pode, mas tenho pouco troco.
          meaning: Yes, but I’m short of change.
    ask-receipt:
      intent: ask_receipt
      target: O recibo, por favor.
      english: A receipt, please.
      responses:
        - target: Aqui tem.
          meaning: Here you are.
        - target: Com contribuinte?
          meaning: With a tax number?
          answers:
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
            - target: Sim, vou escrever o número.
              english: Yes, I’ll write the number down.
    ask-pay-later:
      intent: ask_pay_later
      target: Não tenho dinheiro comigo. Posso pagar mais tarde?
      english: I have no money on me. Can I pay later?
      responses:
        - target: Pode, deixe-me o seu nome e contacto.
          meaning: You can; leave me your name and contact details.
        - target: Lamento, tem de ser agora.
          meaning: I’m sorry, it has to be now.
    ask-disabled-discount:
      intent: ask_disabled_discount
      target: Há desconto para pessoas com deficiência?
      english: Is there a discount for disabled people?
      responses:
        - target: Há, sim. Tem um comprovativo?
          meaning: Yes, there is. Do you have proof?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não tenho.
              english: I don’t have one.
        - target: Não, o preço é igual.
          meaning: No, the price is the same.
    ask-pay-other-currency:
      intent: ask_pay_other_currency
      target: Posso pagar em moeda estrangeira?
      english: Can I pay in a foreign currency?
      responses:
        - target: Não, só aceitamos euros.
          meaning: No, we only take euros.
        - target: Não, mas pode pagar com cartão.
          meaning: No, but you can pay by card.
  Problems:
    report-not-working:
      intent: report_not_working
      target: Isto não funciona.
      english: This isn’t working.
      responses:
        - target: Deixe-me ver.
          meaning: Let me see.
        - target: Pois, está avariado.
          meaning: Yes, it’s out of order.
    claim-belonging:
      intent: claim_belonging
      target: Desculpe, isso é meu.
      english: Excuse me, that’s mine.
      responses:
        - target: Peço desculpa, foi engano.
          meaning: I’m sorry, it was a mistake.
        - target: Tem a certeza?
          meaning: Are you sure?
          answers:
            - target: Tenho, sim.
              english: Yes, I am.
            - target: Um momento, vou ver.
              english: One moment, I’ll check.
    ask-manager:
      intent: ask_manager
      target: Posso falar com o responsável?
      english: Could I speak to the manager?
      responses:
        - target: Um momento, vou chamar.
          meaning: One moment, I’ll fetch them.
        - target: Neste momento não está.
          meaning: They’re not in at the moment.
    apologise-for-rule-breach:
      intent: apologise_for_rule_breach
      target: Desculpe, não sabia.
      english: Sorry, I didn’t know.
      responses:
        - target: Não faz mal, fica a saber.
          meaning: Never mind; now you know.
        - target: Compreendo, mas são as regras.
          meaning: I understand, but those are the rules.
    report-accidental-damage:
      intent: report_accidental_damage
      target: Peço desculpa, estraguei isto sem querer.
      english: I’m sorry, I broke this by accident.
      responses:
        - target: Não se preocupe, acontece.
          meaning: Don’t worry, it happens.
        - target: Vamos ter de cobrar.
          meaning: We’ll have to charge for it.
    refuse-photograph:
      intent: refuse_photograph
      target: Não me tire fotografias, por favor.
      english: Please don’t photograph me.
      responses:
        - target: Desculpe, não tiro mais.
          meaning: Sorry, I won’t take any more.
        - target: Vou já apagar.
          meaning: I’ll delete it right away.
  Access and children:
    ask-accessible-toilet:
      intent: ask_accessible_toilet
      target: Há uma casa de banho adaptada?
      english: Is there an accessible toilet?
      responses:
        - target: Há, eu dou-lhe a chave.
          meaning: Yes, I’ll give you the key.
        - target: Aqui não, infelizmente.
          meaning: Not here, unfortunately.
    state-wheelchair-user:
      intent: state_wheelchair_user
      target: Ando de cadeira de rodas.
      english: I use a wheelchair.
      responses:
        - target: Venha por este lado.
          meaning: Come this way.
        - target: Precisa de ajuda?
          meaning: Do you need help?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    ask-ramp:
      intent: ask_ramp
      target: Há uma rampa ou uma entrada sem degraus?
      english: Is there a ramp or a step-free entrance?
      responses:
        - target: Há, na porta lateral.
          meaning: Yes, at the side door.
        - target: Não, há dois degraus.
          meaning: No, there are two steps.
    state-hard-of-hearing:
      intent: state_hard_of_hearing
      target: Tenho deficiência auditiva. Escreva, por favor.
      english: I’m deaf or hard of hearing. Please write it down.
      responses:
        - target: Vou buscar papel e caneta.
          meaning: I’ll get pen and paper.
        - target: Escrevo no telemóvel.
          meaning: I’ll type it on the phone.
    state-visual-impairment:
      intent: state_visual_impairment
      target: Vejo mal. Pode ler-me isto?
      english: I can’t see well. Could you read this to me?
      responses:
        - target: Leio, com certeza.
          meaning: Certainly, I’ll read it.
        - target: Vou chamar alguém que fale inglês.
          meaning: I’ll get someone who speaks English.
    state-assistance-dog:
      intent: state_assistance_dog
      target: Este é o meu cão de assistência.
      english: This is my assistance dog.
      responses:
        - target: Pode entrar com ele.
          meaning: You can bring him in.
        - target: Tem o cartão do cão?
          meaning: Do you have the dog’s ID card?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não o tenho comigo.
              english: I don’t have it with me.
    ask-baby-changing:
      intent: ask_baby_changing
      target: Onde posso mudar a fralda ao bebé?
      english: Where can I change my baby?
      responses:
        - target: Há um fraldário na casa de banho.
          meaning: There’s a changing table in the toilet.
        - target: Não temos fraldário.
          meaning: We have no changing table.
    ask-breastfeeding-place:
      intent: ask_breastfeeding_place
      target: Há algum sítio onde possa amamentar?
      english: Is there somewhere I can breastfeed?
      responses:
        - target: Onde quiser, esteja à vontade.
          meaning: Wherever you like, feel free.
        - target: Ali ao fundo é mais sossegado.
          meaning: It’s quieter at the back there.
    decline-assistance:
      intent: decline_assistance
      target: Eu consigo, obrigado.
      feminineForm: Eu consigo, obrigada.
      english: I can manage, thank you.
      responses:
        - target: Está bem.
          meaning: All right.
        - target: Se precisar, é só dizer.
          meaning: If you need anything, just say.
    state-stairs-limitation:
      intent: state_stairs_limitation
      target: Não consigo subir nem descer escadas.
      english: I can’t manage stairs.
      responses:
        - target: Há um elevador ali.
          meaning: There’s a lift over there.
        - target: Infelizmente, só há escadas.
          meaning: Unfortunately, there are only stairs.
    ask-speak-to-me:
      intent: ask_speak_to_me
      target: Fale diretamente comigo, por favor.
      english: Please speak to me directly.
      responses:
        - target: Claro, peço desculpa.
          meaning: Of course, I apologise.
        - target: Tem toda a razão.
          meaning: You’re quite right.
    need-to-sit-down:
      intent: need_to_sit_down
      target: Preciso de me sentar.
      english: I need to sit down.
      responses:
        - target: Sente-se aqui nesta cadeira.
          meaning: Sit here on this chair.
        - target: Quer que chame um médico?
          meaning: Shall I call a doctor?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, só preciso de descansar.
              english: No, I just need a rest.
  Good wishes:
    enjoy-your-meal:
      target: Bom apetite!
      english: Enjoy your meal!
      responses:
        - target: Igualmente!
          meaning: You too!
        - target: Bom proveito!
          meaning: Enjoy!
    same-to-you:
      target: Obrigado, igualmente!
      feminineForm: Obrigada, igualmente!
      english: Thanks, you too!
      responses:
        - target: Até à próxima!
          meaning: See you next time!
        - target: Tudo de bom!
          meaning: All the best!
    good-weekend:
      target: Bom fim de semana!
      english: Have a good weekend!
      responses:
        - target: Igualmente!
          meaning: You too!
        - target: Para si também!
          meaning: The same to you!
    good-journey:
      target: Boa viagem!
      english: Have a good journey!
      responses:
        - target: Igualmente!
          meaning: You too!
        - target: Até à próxima!
          meaning: See you next time!
    get-well-soon:
      target: As melhoras!
      english: Get well soon!
      responses:
        - target: É muito amável.
          meaning: That’s very kind of you.
        - target: Já estou melhor.
          meaning: I’m already better.
