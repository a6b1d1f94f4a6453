note: >-
  Open with “Bom dia” before lunch, “Boa tarde” until dark and “Boa noite” after that. Thanks follow the
  speaker: a man says “obrigado” and a woman “obrigada”. A few words of Portuguese go down far better than
  Spanish.
sections:
  Greetings:
    good-morning:
      target: Bom dia.
      english: Good morning.
      responses:
        - target: Bom dia, como está?
          meaning: Good morning, how are you?
        - target: Bom dia, diga.
          meaning: Good morning, go ahead.
    good-afternoon:
      target: Boa tarde.
      english: Good afternoon.
      responses:
        - target: Boa tarde, faça favor.
          meaning: Good afternoon, how can I help?
        - target: Boa tarde, só um momento.
          meaning: Good afternoon, just a moment.
    good-evening-good-night:
      target: Boa noite.
      english: Good evening, or good night.
      responses:
        - target: Boa noite, entre.
          meaning: Good evening, come in.
        - target: Boa noite, até amanhã.
          meaning: Good night, see you tomorrow.
    hello-how-things:
      target: Olá, tudo bem?
      english: Hello, how are things?
      responses:
        - target: Tudo, e consigo?
          meaning: Fine, and you?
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
        - target: Sou de Inglaterra.
          meaning: I’m from England.
        - target: Venho da Escócia.
          meaning: I come from Scotland.
    goodbye-until-next-time:
      target: Adeus, até à próxima.
      english: Goodbye, until next time.
      responses:
        - target: Até breve.
          meaning: See you soon.
        - target: Boa viagem.
          meaning: Have a good trip.
  Courtesy:
    thank-you:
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
      target: Sim, por favor.
      english: Yes, please.
      responses:
        - target: Aqui tem.
          meaning: Here you are.
        - target: Quantos quer?
          meaning: How many do you want?
    no-thank:
      target: Não, obrigado.
      feminineForm: Não, obrigada.
      english: No, thank you.
      responses:
        - target: De certeza?
          meaning: Are you sure?
        - target: Está bem.
          meaning: All right.
    excuse-get-attention:
      target: Faz favor!
      english: Excuse me! (to get attention)
      responses:
        - target: Diga.
          meaning: Yes?
        - target: Vou já.
          meaning: Coming.
    excuse-get-past:
      target: Com licença.
      english: Excuse me. (to get past)
      responses:
        - target: Faça favor.
          meaning: Go ahead.
        - target: Desculpe, passe.
          meaning: Sorry, come through.
    i-m-sorry:
      target: Peço desculpa.
      english: I’m sorry.
      responses:
        - target: Não faz mal.
          meaning: It doesn’t matter.
        - target: A culpa foi minha.
          meaning: It was my fault.
  Understanding:
    speak-english:
      target: Fala inglês?
      english: Do you speak English?
      responses:
        - target: Um bocadinho.
          meaning: A little.
        - target: Não, vou chamar alguém.
          meaning: No, I’ll get someone.
    dont-speak-much-portuguese:
      target: Falo pouco português.
      english: I don’t speak much Portuguese.
      responses:
        - target: Eu falo devagar.
          meaning: I’ll speak slowly.
        - target: Prefere em inglês?
          meaning: Would you prefer English?
    didnt-understand:
      target: Não percebi.
      english: I didn’t understand.
      responses:
        - target: Eu repito.
          meaning: I’ll repeat it.
        - target: Eu mostro-lhe.
          meaning: I’ll show you.
    slower-please:
      target: Mais devagar, por favor.
      english: Slower, please.
      responses:
        - target: Claro, desculpe.
          meaning: Of course, sorry.
        - target: Assim percebe?
          meaning: Do you understand now?
    say-again:
      target: Pode repetir?
      english: Could you say that again?
      responses:
        - target: Tudo ou só o fim?
          meaning: All of it or just the end?
        - target: Digo de outra maneira.
          meaning: I’ll put it another way.
    write-down:
      target: Escreva, por favor.
      english: Please write it down.
      responses:
        - target: Tem papel?
          meaning: Do you have paper?
        - target: Escrevo no seu telemóvel.
          meaning: I’ll type it on your phone.
    what-mean:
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
  Getting by:
    where-toilet:
      target: Onde é a casa de banho?
      english: Where’s the toilet?
      responses:
        - target: Ao fundo, à direita.
          meaning: At the back, on the right.
        - target: É só para clientes.
          meaning: It’s for customers only.
    can-you-help-me:
      target: Pode ajudar-me?
      english: Can you help me?
      responses:
        - target: Do que precisa?
          meaning: What do you need?
        - target: Desculpe, não sou daqui.
          meaning: Sorry, I’m not from here.
    how-much:
      target: Quanto custa isto?
      english: How much is this?
      responses:
        - target: Cinco euros.
          meaning: Five euros.
        - target: É grátis.
          meaning: It’s free.
    pay-by-card:
      target: Posso pagar com cartão?
      english: Can I pay by card?
      responses:
        - target: Pode, é só encostar.
          meaning: Yes, just tap.
        - target: Só em dinheiro.
          meaning: Cash only.
    i-m-lost:
      target: Estou perdido.
      feminineForm: Estou perdida.
      english: I’m lost.
      responses:
        - target: Para onde quer ir?
          meaning: Where do you want to go?
        - target: Tem a morada?
          meaning: Do you have the address?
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
