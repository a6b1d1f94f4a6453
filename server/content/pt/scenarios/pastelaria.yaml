note: >-
  A pastelaria is cake shop and café in one: greet the counter, look along the glass case and point. Any small cake is a “bolo”, and convent
  sweets are mostly yolk and sugar, often with almond. You generally say what you had and pay on leaving.
sections:
  Choosing:
    know-what-want:
      speakerRole: staff
      target: Já sabe o que quer?
      english: Do you know what you want?
      responses:
        - target: Aquele ali, por favor.
          meaning: That one there, please.
        - target: Ainda não, são tantos!
          meaning: Not yet, there are so many!
    what-typical-local-sweet:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Qual é o doce típico da terra?
      english: What’s the typical local sweet?
      responses:
        - target: Estas queijadas.
          meaning: These little cheese tarts.
        - target: Este, de ovo e amêndoa.
          meaning: This one, egg and almond.
    cakes-made-here:
      target: Os bolos são de fabrico próprio?
      english: Are the cakes made here?
      responses:
        - target: Todos, lá atrás.
          meaning: All of them, out the back.
        - target: Só os pastéis.
          meaning: Only the tarts.
    what-cake-called:
      isWidgetEligible: true
      target: Como se chama este bolo?
      english: What’s this cake called?
      responses:
        - target: É um jesuíta.
          meaning: It’s a jesuíta, an iced puff pastry.
        - target: É um bolo de arroz.
          meaning: It’s a rice-flour muffin.
    what-filling:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Qual é o recheio?
      english: What’s the filling?
      responses:
        - target: Doce de ovos.
          meaning: Sweet egg cream.
        - target: Gila, um doce de abóbora.
          meaning: Gila, a squash jam.
    one-less-sweet:
      target: Tem algum menos doce?
      english: Do you have one that’s less sweet?
      responses:
        - target: O queque é o mais simples.
          meaning: The plain muffin is the simplest.
        - target: Então leve um salgado.
          meaning: Have a savoury, then.
    which-convent-sweets:
      target: Quais são os doces conventuais?
      english: Which are the convent sweets?
      responses:
        - target: Os desta montra.
          meaning: The ones in this case.
        - target: Só ao fim de semana.
          meaning: Only at weekends.
    christmas-crown-cake-yet:
      target: Já há bolo-rei?
      english: Is the Christmas crown cake in yet?
      responses:
        - target: Há, e bolo-rainha, sem fruta cristalizada.
          meaning: Yes, and the queen cake, without candied fruit.
        - target: Só perto do Natal.
          meaning: Only near Christmas.
  Ordering:
    two-custard-tarts-more:
      target: Dois pastéis de nata, dos mais queimadinhos.
      english: Two custard tarts, the more scorched ones.
      responses:
        - target: Estes dois?
          meaning: These two?
          answers:
            - target: Esses mesmos.
              english: Those are the ones.
            - target: Os do lado.
              english: The ones beside them.
        - target: Se esperar, saem quentes.
          meaning: If you wait, they’ll be hot.
    would-you-like-cinnamon:
      speakerRole: staff
      target: Quer canela?
      english: Would you like cinnamon?
      responses:
        - target: Só um pouco.
          meaning: Just a little.
        - target: Não, obrigado.
          feminineForm: Não, obrigada.
          meaning: No, thank you.
    want-doughnut-custard:
      speakerRole: staff
      target: A bola de Berlim é com creme?
      english: Do you want the doughnut with custard?
      responses:
        - target: Com creme.
          meaning: With custard.
        - target: Simples, por favor.
          meaning: Plain, please.
    slice-sponge-cake:
      target: Uma fatia de pão de ló.
      english: A slice of sponge cake.
      responses:
        - target: Do seco ou do húmido?
          meaning: The dry or the gooey kind?
          answers:
            - target: Do seco.
              english: The dry kind.
            - target: Do húmido.
              english: The gooey kind.
        - target: Só vendemos inteiro.
          meaning: We only sell it whole.
    rissole-croquette:
      target: Um rissol e um croquete.
      english: A rissole and a croquette.
      responses:
        - target: De camarão ou de leitão?
          meaning: Prawn or suckling pig?
          answers:
            - target: De camarão.
              english: Prawn.
            - target: De leitão.
              english: Suckling pig.
        - target: Os croquetes acabaram.
          meaning: The croquettes are finished.
    miniature-cakes:
      target: Têm miniaturas?
      english: Do you have miniature cakes?
      responses:
        - target: Temos, são ao quilo.
          meaning: We do, by the kilo.
        - target: Só para festas.
          meaning: Only for parties.
    will-cut-half-so:
      target: Corta ao meio para provarmos?
      english: Will you cut it in half so we can both try?
      responses:
        - target: Trago dois garfos.
          meaning: I’ll bring two forks.
        - target: Esse desfaz-se todo.
          meaning: That one falls apart.
    allergic-nuts-cake-contain:
      dietaryRestriction: tree_nuts
      target: Tenho alergia a frutos secos. Este bolo leva amêndoa, noz ou outros frutos secos, mesmo que só vestígios?
      english: I’m allergic to nuts. Does this cake contain almond, walnut or other nuts, even traces?
      responses:
        - target: Não leva frutos secos, nem vestígios, e é feito à parte.
          meaning: It has no nuts, not even traces, and is made separately.
          suitability: unknown
        - target: Leva amêndoa moída.
          meaning: It contains ground almond.
          suitability: unsuitable
        - target: Não sei, vou perguntar ao pasteleiro.
          meaning: I don’t know; I’ll ask the pastry cook.
          suitability: unknown
    order-custard-tarts:
      isKeyPhrase: true
      isWidgetEligible: true
      target: '{tarts}, por favor.'
      english: '{tarts}, please.'
      slots: {tarts: tart_count}
      responses:
        - target: Para comer aqui ou para levar?
          meaning: To eat here or take away?
          answers:
            - target: Para comer aqui.
              english: To eat here.
            - target: Para levar.
              english: To take away.
        - target: Saem do forno daqui a pouco.
          meaning: They’ll be out of the oven shortly.
  Taking away and paying:
    make-up-box-six:
      isKeyPhrase: true
      target: Faz-me uma caixa com seis bolos sortidos?
      english: Could you make up a box of six assorted cakes?
      responses:
        - target: Escolhe ou escolho eu?
          meaning: Will you choose, or shall I?
          answers:
            - target: Escolho eu.
              english: I’ll choose.
            - target: Escolha por mim.
              english: Choose for me.
        - target: Na caixa cabem oito.
          meaning: The box holds eight.
    will-they-keep-until:
      target: Aguentam até amanhã?
      english: Will they keep until tomorrow?
      responses:
        - target: Aguentam, aqueça no forno.
          meaning: They will; warm them in the oven.
        - target: Os de creme são para hoje.
          meaning: The cream ones are for today.
    gift-wrap:
      target: Pode embrulhar para oferta?
      english: Can you gift-wrap it?
      responses:
        - target: Ponho uma fita.
          meaning: I’ll put a ribbon on.
        - target: Só tenho caixas simples.
          meaning: I only have plain boxes.
    order-birthday-cake:
      target: Queria encomendar um bolo de anos.
      english: I’d like to order a birthday cake.
      responses:
        - target: Para quantas pessoas e para quando?
          meaning: For how many, and when?
          answers:
            - target: Para {people}, {day}.
              english: For {people}, {day}.
              slots: {people: person_count=8, day: on_day=saturday}
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Precisamos de dois dias.
          meaning: We need two days.
    what-did:
      speakerRole: staff
      target: O que é que consumiu?
      english: What did you have?
      responses:
        - target: Um bolo e um galão.
          meaning: A cake and a milky coffee.
        - target: Está tudo neste papel.
          meaning: It’s all on this slip.
    price-same-table:
      target: O preço à mesa é o mesmo?
      english: Is the price the same at a table?
      responses:
        - target: Cá dentro, é.
          meaning: Inside, it is.
        - target: Ao balcão é mais barato.
          meaning: It’s cheaper at the counter.
