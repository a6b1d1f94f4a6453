note: >-
  Book ahead and ask whether dinner or a minimum spend is required. When the lights go down, stop talking and put down your cutlery; service
  pauses too. Order, pay and leave between sets.
sections:
  Booking:
    book-tonight-fado:
      isKeyPhrase: true
      target: Queria reservar para os fados de hoje.
      english: I’d like to book for tonight’s fado.
      responses:
        - target: Com jantar?
          meaning: With dinner?
          answers:
            - target: Sim, com jantar.
              english: Yes, with dinner.
            - target: Só para beber um copo.
              english: Just for a drink.
        - target: Hoje está esgotado.
          meaning: Tonight is sold out.
    what-time-singing-start:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: time
      target: A que horas começam a cantar?
      english: What time does the singing start?
      responses:
        - target: Por volta das nove.
          meaning: At about nine.
        - target: Já começaram.
          meaning: They’ve already started.
    do-we-have-to:
      isKeyPhrase: true
      target: É obrigatório jantar?
      english: Do we have to have dinner?
      responses:
        - target: Até às onze, sim.
          meaning: Until eleven, yes.
        - target: Não, basta uma bebida.
          meaning: No, a drink is enough.
    show-charged-separately:
      isKeyPhrase: true
      target: O espetáculo paga-se à parte?
      english: Is the show charged separately?
      responses:
        - target: Está incluído no menu.
          meaning: It’s included in the set menu.
        - target: Há um valor mínimo por pessoa.
          meaning: There’s a minimum spend per person.
    who-singing-tonight:
      isWidgetEligible: true
      target: Quem canta esta noite?
      english: Who’s singing tonight?
      responses:
        - target: Três fadistas da casa.
          meaning: Three resident singers.
        - target: Quem aparecer, é fado vadio.
          meaning: Whoever turns up; it’s amateur fado.
    bring-children:
      target: Podemos trazer crianças?
      english: Can we bring children?
      responses:
        - target: Podem, se ficarem sossegadas.
          meaning: Yes, if they keep quiet.
        - target: Acaba muito tarde para elas.
          meaning: It ends very late for them.
  Arriving:
    wait-song-end-before:
      speakerRole: staff
      target: Esperem que acabe este fado para entrar.
      english: Wait for this song to end before going in.
      responses:
        - target: Claro, esperamos.
          meaning: Of course, we’ll wait.
        - target: Falta muito?
          meaning: Will it be long?
    table-near-musicians:
      target: Há mesa perto dos músicos?
      english: Is there a table near the musicians?
      responses:
        - target: Tenho esta ao canto.
          meaning: I have this corner one.
        - target: Estão todas reservadas.
          meaning: They’re all reserved.
    mind-sharing-table:
      speakerRole: staff
      target: Importam-se de partilhar mesa?
      english: Do you mind sharing a table?
      responses:
        - target: De maneira nenhuma.
          meaning: Not at all.
        - target: Preferimos esperar.
          meaning: We’d rather wait.
    order-before-fado-starts:
      speakerRole: staff
      target: Querem pedir antes de começar o fado?
      english: Would you like to order before the fado starts?
      responses:
        - target: Sim, dois caldos verdes.
          meaning: Yes, two bowls of caldo verde.
        - target: Para já, só vinho.
          meaning: Just wine for now.
    flame-grilled-chourico-red:
      target: Um chouriço assado e vinho tinto.
      english: A flame-grilled chouriço and red wine.
      responses:
        - target: Vem a arder para a mesa.
          meaning: It comes to the table alight.
        - target: Trago no intervalo.
          meaning: I’ll bring it in the break.
  Listening:
    silence-fado-about-sung:
      speakerRole: staff
      target: Silêncio, que se vai cantar o fado.
      english: Silence, the fado is about to be sung.
      responses:
        - target: Desculpe.
          meaning: Sorry.
        - target: Vou desligar o telemóvel.
          meaning: I’ll switch off my phone.
    may-film-little:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Posso filmar um bocadinho?
      english: May I film a little?
      responses:
        - target: Pode, sem luz.
          meaning: Yes, without a light.
        - target: Os artistas preferem que não.
          meaning: The artists would rather you didn’t.
    when-break:
      isWidgetEligible: true
      target: Quando é o intervalo?
      english: When’s the break?
      responses:
        - target: Depois deste fado.
          meaning: After this song.
        - target: Faltam mais três.
          meaning: There are three more to go.
    what-these-lyrics-about:
      target: De que fala esta letra?
      english: What are these lyrics about?
      responses:
        - target: De um amor perdido.
          meaning: A lost love.
        - target: Da saudade de casa.
          meaning: Longing for home.
    what-round-instrument:
      target: Que instrumento é aquele, redondo?
      english: What’s that round instrument?
      responses:
        - target: É a guitarra portuguesa.
          meaning: It’s the Portuguese guitar.
        - target: A guitarra, tem doze cordas.
          meaning: The guitarra; it has twelve strings.
    request-song:
      target: Pode-se pedir um fado?
      english: Can we request a song?
      responses:
        - target: Diga qual, eu pergunto.
          meaning: Tell me which and I’ll ask.
        - target: Hoje o programa é fixo.
          meaning: The programme is fixed tonight.
    may-join-chorus:
      target: Podemos cantar o refrão?
      english: May we join in the chorus?
      responses:
        - target: Quando a fadista pedir.
          meaning: When the singer asks.
        - target: Neste é só para ouvir.
          meaning: Just listen to this one.
  Leaving:
    well-done-was-moved:
      target: Parabéns, fiquei emocionado.
      feminineForm: Parabéns, fiquei emocionada.
      english: Well done, I was moved.
      responses:
        - target: É para isso que canto.
          meaning: That’s why I sing.
        - target: Não é preciso perceber a letra.
          meaning: You needn’t understand the words.
    singer-records-sale:
      target: A fadista tem discos à venda?
      english: Does the singer have records for sale?
      responses:
        - target: Tem, e assina.
          meaning: She does, and she signs them.
        - target: Ainda não gravou nenhum.
          meaning: She hasn’t recorded any yet.
    customary-tip-musicians:
      target: É costume dar alguma coisa aos músicos?
      english: Is it customary to tip the musicians?
      responses:
        - target: Se quiser, há um cesto.
          meaning: If you like, there’s a basket.
        - target: Não, bastam as palmas.
          meaning: No, applause is enough.
    pay-leave-next-break:
      target: Queríamos pagar e sair no próximo intervalo.
      english: We’d like to pay and leave at the next break.
      responses:
        - target: Trago a conta quando acenderem as luzes.
          meaning: I’ll bring the bill when the lights come up.
        - target: Olhe que o melhor é no fim.
          meaning: Mind, the best comes last.
