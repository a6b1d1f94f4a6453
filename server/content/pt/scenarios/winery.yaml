note: >-
  Greet your host and say whether you have booked, since most cellars and “quintas” run timed visits. A tasting is a “prova”, and spitting
  is perfectly polite. Port, Madeira and Moscatel are far stronger than table wine.
sections:
  Arriving:
    booked-visit:
      speakerRole: staff
      target: Têm visita marcada?
      english: Have you booked a visit?
      responses:
        - target: Temos, para as três.
          meaning: Yes, for three o’clock.
        - target: Não, ainda há lugar?
          meaning: No, is there still room?
        - target: Marcámos {time}.
          meaning: We booked {time}.
          slots: {time: for_time=11:00}
    taste-without-taking-tour:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Pode-se provar sem fazer a visita?
      english: Can we taste without taking the tour?
      responses:
        - target: Pode, no nosso bar.
          meaning: Yes, in our bar.
        - target: A prova é só no fim da visita.
          meaning: Tasting is only after the tour.
    how-many-wines-tasting:
      isKeyPhrase: true
      answerInput: number
      target: Quantos vinhos inclui a prova?
      english: How many wines does the tasting include?
      responses:
        - target: Três, com queijo.
          meaning: Three, with cheese.
        - target: Dois na simples, cinco na especial.
          meaning: Two in the basic, five in the special.
    what-language-next-tour:
      target: A próxima visita é em que língua?
      english: What language is the next tour in?
      responses:
        - target: Em inglês.
          meaning: In English.
        - target: Em francês, mas há folheto.
          meaning: French, but there’s a leaflet.
    driving-just-want-come:
      target: Vou conduzir, só quero acompanhar.
      english: I’m driving; I just want to come along.
      responses:
        - target: Então paga só a visita.
          meaning: Then you only pay for the tour.
        - target: Sirvo-lhe sumo de uva.
          meaning: I’ll pour you grape juice.
  The visit:
    walk-through-vineyards:
      target: Podemos passear pelas vinhas?
      english: Can we walk through the vineyards?
      responses:
        - target: Sigam o caminho marcado.
          meaning: Follow the marked path.
        - target: Só com guia.
          meaning: Only with a guide.
    when-harvest:
      target: Quando é a vindima?
      english: When is the harvest?
      responses:
        - target: Em setembro.
          meaning: In September.
        - target: Este ano começou em agosto.
          meaning: This year it began in August.
    still-tread-grapes-by:
      target: Ainda pisam as uvas a pé?
      english: Do you still tread the grapes by foot?
      responses:
        - target: Para os melhores vinhos.
          meaning: For the best wines.
        - target: Agora é tudo à máquina.
          meaning: It’s all done by machine now.
    how-long-spend-wood:
      target: Quanto tempo fica em madeira?
      english: How long does it spend in wood?
      responses:
        - target: Doze meses em carvalho.
          meaning: Twelve months in oak.
        - target: Este não passa por madeira.
          meaning: This one sees no wood.
    careful-cellar-floor-slippery:
      speakerRole: staff
      target: Cuidado, o chão da cave escorrega.
      english: Careful, the cellar floor is slippery.
      responses:
        - target: Obrigado pelo aviso.
          feminineForm: Obrigada pelo aviso.
          meaning: Thanks for the warning.
        - target: Há corrimão?
          meaning: Is there a handrail?
  Tasting:
    prefer-white-red-rose:
      speakerRole: staff
      target: Prefere branco, tinto ou rosé?
      english: Do you prefer white, red or rosé?
      responses:
        - target: Um tinto leve.
          meaning: A light red.
        - target: Um branco seco.
          meaning: A dry white.
    which-should-start:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Por qual devo começar?
      english: Which should I start with?
      responses:
        - target: Pelo da esquerda.
          meaning: The one on the left.
        - target: Deixe o doce para o fim.
          meaning: Leave the sweet one until last.
    which-grapes-wine:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Que castas tem este vinho?
      english: Which grapes are in this wine?
      responses:
        - target: Sobretudo Touriga Nacional.
          meaning: Mainly Touriga Nacional.
        - target: Várias, é de vinha velha.
          meaning: Several; it’s from an old vineyard.
    what-year:
      answerInput: number
      target: De que ano é?
      english: What year is it?
      responses:
        - target: Da última colheita.
          meaning: The latest harvest.
        - target: É um lote de vários anos.
          meaning: It’s a blend of several years.
    do-you-have-a:
      target: Tem uma cuspideira?
      english: Do you have a spittoon?
      responses:
        - target: Use este balde.
          meaning: Use this bucket.
        - target: Trago já, e água também.
          meaning: I’ll bring one, and water too.
    so-what-did-think:
      speakerRole: staff
      target: Então, o que achou?
      english: So, what did you think?
      responses:
        - target: Gostei mais do segundo.
          meaning: I liked the second best.
        - target: É doce demais para mim.
          meaning: It’s too sweet for me.
    what-food-go:
      target: Vai bem com que comida?
      english: What food does it go with?
      responses:
        - target: Com queijo da serra.
          meaning: Mountain cheese.
        - target: Com peixe grelhado.
          meaning: Grilled fish.
    one-seems-corked:
      target: Este parece ter gosto a rolha.
      english: This one seems corked.
      responses:
        - target: Tem razão, abro outra.
          meaning: You’re right, I’ll open another.
        - target: É mesmo assim, deixe respirar.
          meaning: That’s how it is; let it breathe.
  Buying:
    take-two-bottles:
      isKeyPhrase: true
      target: Levo {bottles} deste.
      english: I’ll take {bottles} of this.
      slots: {bottles: bottle_count}
      responses:
        - target: Vai de avião?
          meaning: Are you flying?
          answers:
            - target: Sim, vou de avião.
              english: Yes, I’m flying.
            - target: Vou de carro.
              english: I’m going by car.
        - target: À caixa sai mais em conta.
          meaning: It works out cheaper by the case.
    drink-now-keep:
      target: É para beber já ou para guardar?
      english: Is it to drink now or to keep?
      responses:
        - target: Está pronto a beber.
          meaning: It’s ready to drink.
        - target: Guarde uns cinco anos.
          meaning: Keep it about five years.
    ship-united-kingdom:
      target: Enviam {country}?
      english: Do you ship {country}?
      slots: {country: to_country}
      responses:
        - target: Enviamos, mas paga os portes e as taxas.
          meaning: We do, but you pay the shipping and duties.
        - target: Não, mas temos lá importador.
          meaning: No, but we have an importer there.
    pack-hold:
      target: Pode embalar para ir no porão?
      english: Can you pack it for the hold?
      responses:
        - target: Tenho uma proteção própria.
          meaning: I have a special protector.
        - target: Leve no meio da roupa.
          meaning: Pack it among your clothes.
