note: >-
  Greet the cashier and pack your own shopping; bags cost extra. Fish, meat and deli counters use numbered tickets. You will be asked for a
  “contribuinte”, a Portuguese tax number, which visitors can simply decline.
sections:
  Finding things:
    where-baskets:
      target: Onde estão os cestos?
      english: Where are the baskets?
      responses:
        - target: À entrada.
          meaning: At the entrance.
        - target: Tire um junto à caixa.
          meaning: Take one by the till.
    trolley-need-coin:
      target: O carrinho precisa de moeda?
      english: Does the trolley need a coin?
      responses:
        - target: De um euro.
          meaning: A one-euro coin.
        - target: Tome esta ficha.
          meaning: Take this token.
    looking-something:
      speakerRole: staff
      target: Procura alguma coisa?
      english: Are you looking for something?
      responses:
        - target: Sim, o arroz.
          meaning: Yes, the rice.
        - target: Estou só a ver.
          meaning: I’m just looking.
    which-aisle-water:
      target: Em que corredor está a água?
      english: Which aisle is the water in?
      responses:
        - target: No último.
          meaning: The last one.
        - target: Ao lado dos sumos.
          meaning: Next to the juices.
    cant-find-eggs:
      target: Não encontro os ovos.
      english: I can’t find the eggs.
      responses:
        - target: Estão junto à farinha.
          meaning: They’re by the flour.
        - target: Venha, eu mostro.
          meaning: Come, I’ll show you.
    where-nappies:
      target: Onde ficam as fraldas?
      english: Where are the nappies?
      responses:
        - target: No corredor do bebé.
          meaning: In the baby aisle.
        - target: Que tamanho procura?
          meaning: What size are you after?
          answers:
            - target: Para um bebé de {weight}.
              english: For a baby weighing {weight}.
              slots: {weight: baby_weight}
            - target: Para recém-nascido.
              english: For a newborn.
    sell-batteries:
      target: Vendem pilhas?
      english: Do you sell batteries?
      responses:
        - target: Estão junto às caixas.
          meaning: They’re by the tills.
        - target: Tente na loja em frente.
          meaning: Try the shop opposite.
    reach-jar:
      intent: ask_reach_shelf
      target: Pode chegar-me aquele frasco?
      english: Could you reach that jar for me?
      responses:
        - target: Este de cima?
          meaning: This top one?
          answers:
            - target: Esse mesmo.
              english: That’s the one.
            - target: O do lado.
              english: The one beside it.
        - target: Vou buscar o escadote.
          meaning: I’ll get the steps.
    bags-ice:
      target: Tem sacos de gelo?
      english: Do you have bags of ice?
      responses:
        - target: Nos congelados.
          meaning: In the frozen section.
        - target: Só amanhã.
          meaning: Not until tomorrow.
    ask-find-food:
      intent: ask_find_food
      target: Onde posso encontrar {food}?
      english: Where can I find {food}?
      slots: {food: grocery}
      responses:
        - target: Venha comigo, eu mostro.
          meaning: Come with me; I’ll show you.
        - target: Isso não temos.
          meaning: We don’t have that.
    ask-baby-products:
      intent: ask_baby_products
      target: Onde estão as fraldas e a comida para bebé?
      english: Where are the nappies and baby food?
      responses:
        - target: No corredor ao lado dos champôs.
          meaning: In the aisle next to the shampoo.
        - target: Aqui só temos fraldas.
          meaning: We only have nappies here.
    ask-batteries:
      intent: ask_batteries
      target: Tem pilhas como esta?
      english: Do you have batteries like this one?
      responses:
        - target: Temos, junto às caixas.
          meaning: We do, by the tills.
        - target: Desse tamanho não temos.
          meaning: We don’t have that size.
  Choosing:
    fresh-milk:
      target: Tem leite fresco?
      english: Do you have fresh milk?
      responses:
        - target: Ao pé dos iogurtes.
          meaning: Near the yoghurts.
        - target: Só de pacote, longa duração.
          meaning: Only long-life cartons.
    which-semi-skimmed-milk:
      target: Qual é o leite meio-gordo?
      english: Which is the semi-skimmed milk?
      responses:
        - target: É este azul.
          meaning: This blue one.
        - target: Esse é magro, é o outro.
          meaning: That’s skimmed; it’s the other one.
    unsalted-butter:
      target: Há manteiga sem sal?
      english: Is there unsalted butter?
      responses:
        - target: Na prateleira de cima.
          meaning: On the top shelf.
        - target: Está esgotada.
          meaning: It’s sold out.
    coffee-ground-beans:
      target: Este café é moído ou em grão?
      english: Is this coffee ground or beans?
      responses:
        - target: É moído.
          meaning: It’s ground.
        - target: Esse é solúvel.
          meaning: That’s instant.
    laundry-dishes:
      target: Isto é para a roupa ou para a loiça?
      english: Is this for laundry or dishes?
      responses:
        - target: Para a roupa.
          meaning: For laundry.
        - target: Para a máquina da loiça.
          meaning: For the dishwasher.
    which-good-olive-oil:
      target: Que azeite me aconselha para levar?
      english: Which olive oil do you recommend to take home?
      responses:
        - target: Este, virgem extra.
          meaning: This one, extra virgin.
        - target: Leve em lata, não parte.
          meaning: Take a tin; it won’t break.
    what-use-by-date:
      intent: ask_use_by_date
      target: Qual é o prazo de validade?
      english: What’s the use-by date?
      responses:
        - target: Até sexta.
          meaning: Friday.
        - target: Está na tampa.
          meaning: It’s on the lid.
    ask-water-still:
      intent: ask_water_still
      target: Esta água é com ou sem gás?
      english: Is this water still or sparkling?
      responses:
        - target: É sem gás.
          meaning: It’s still.
        - target: É com gás.
          meaning: It’s sparkling.
  Fresh counters:
    fruit-weighed-here-till:
      intent: ask_weigh_produce
      target: A fruta pesa-se aqui ou na caixa?
      english: Is fruit weighed here or at the till?
      responses:
        - target: Na caixa.
          meaning: At the till.
        - target: Aqui, nesta balança.
          meaning: Here, on these scales.
    melon-ripe:
      target: Este melão está maduro?
      english: Is this melon ripe?
      responses:
        - target: Está bom para hoje.
          meaning: It’s right for today.
        - target: Espere dois dias.
          meaning: Wait two days.
    ticket-thirty-two:
      speakerRole: staff
      target: Senha trinta e dois!
      english: Ticket thirty-two!
      responses:
        - target: Sou eu!
          meaning: That’s me!
        - target: Tenho a trinta e um.
          meaning: I have thirty-one.
    hundred-grams-cured-ham:
      target: Cem gramas de presunto, bem fininho.
      english: A hundred grams of cured ham, very thin.
      responses:
        - target: Deste ou do mais curado?
          meaning: This one or the more aged?
          answers:
            - target: Desse.
              english: That one.
            - target: Do mais curado.
              english: The more aged one.
        - target: Assim está bem?
          meaning: Is that all right?
          answers:
            - target: Assim está bem.
              english: That’s fine like that.
            - target: Mais fino, por favor.
              english: Thinner, please.
    little-over-all-right:
      speakerRole: staff
      target: Passa um bocadinho, pode ser?
      english: It’s a little over; is that all right?
      responses:
        - target: Pode ser.
          meaning: That’s fine.
        - target: Tire um pouco, por favor.
          meaning: Take a bit off, please.
    sheep-cheese:
      target: Este queijo é de ovelha?
      english: Is this sheep’s cheese?
      responses:
        - target: É, amanteigado.
          meaning: Yes, a soft runny one.
        - target: É de vaca e cabra.
          meaning: It’s cow’s and goat’s.
    gut-scale-fish:
      target: Pode amanhar o peixe?
      english: Can you gut and scale the fish?
      responses:
        - target: É para grelhar?
          meaning: Is it for grilling?
          answers:
            - target: Sim, para grelhar.
              english: Yes, for grilling.
            - target: Não, para o forno.
              english: No, for the oven.
        - target: Deixo a cabeça?
          meaning: Shall I leave the head on?
          answers:
            - target: Pode deixar.
              english: Leave it on.
            - target: Tire, por favor.
              english: Take it off, please.
    half-kilo-mince:
      target: '{weight} de carne picada.'
      english: '{weight} of mince.'
      slots: {weight: weight}
      responses:
        - target: De vaca ou de porco?
          meaning: Beef or pork?
          answers:
            - target: De vaca.
              english: Beef.
            - target: De porco.
              english: Pork.
        - target: Só há embalada.
          meaning: There’s only pre-packed.
    roast-chicken-left:
      target: Ainda há frango assado?
      english: Is there any roast chicken left?
      responses:
        - target: Com ou sem picante?
          meaning: With or without chilli?
          answers:
            - target: Com picante.
              english: With chilli.
            - target: Sem picante.
              english: Without chilli.
        - target: Sai mais daqui a pouco.
          meaning: More is coming shortly.
    has-salt-cod-been:
      target: Este bacalhau já está demolhado?
      english: Has this salt cod been soaked?
      responses:
        - target: O congelado, sim.
          meaning: The frozen one has.
        - target: Não, precisa de dois dias em água.
          meaning: No, it needs two days in water.
    order-deli-weight:
      intent: order_deli_weight
      target: '{weight} de {food}, por favor.'
      english: '{weight} of {food}, please.'
      slots: {weight: weight=two_hundred_grams, food: deli_food}
      responses:
        - target: Mais alguma coisa?
          meaning: Anything else?
          answers:
            - target: É tudo, obrigado.
              feminineForm: É tudo, obrigada.
              english: That’s all, thank you.
            - target: Sim, também queria disto.
              english: Yes, I’d like some of this too.
        - target: Hoje já não há.
          meaning: There’s none left today.
  At the till:
    till-open:
      intent: ask_till_open
      target: Esta caixa está aberta?
      english: Is this till open?
      responses:
        - target: Está, pode pôr as compras.
          meaning: Yes, put your shopping down.
        - target: Vou fechar, passe à do lado.
          meaning: I’m closing; use the next one.
    loyalty-card:
      speakerRole: staff
      target: Tem cartão de cliente?
      english: Do you have a loyalty card?
      responses:
        - target: Não tenho.
          meaning: I don’t.
        - target: Não, não vivo cá.
          meaning: No, I don’t live here.
    will-need-bag:
      speakerRole: staff
      target: Vai precisar de saco?
      english: Will you need a bag?
      responses:
        - target: Um, por favor.
          meaning: One, please.
        - target: Não, obrigado.
          feminineForm: Não, obrigada.
          meaning: No, thank you.
    want-tax-number-receipt:
      speakerRole: staff
      target: Quer fatura com contribuinte?
      english: Do you want your tax number on the receipt?
      responses:
        - target: Não é preciso.
          meaning: No need.
        - target: Só o talão.
          meaning: Just the till receipt.
    enter-pin-press-green:
      speakerRole: staff
      target: Marque o código e carregue no verde.
      english: Enter your PIN and press green.
      responses:
        - target: Já está.
          meaning: Done.
        - target: Enganei-me, posso repetir?
          meaning: I made a mistake; can I try again?
    want-pay-euros-without:
      intent: ask_local_currency
      target: Quero pagar em euros, sem conversão.
      english: I want to pay in euros, without conversion.
      responses:
        - target: Escolha no ecrã.
          meaning: Choose on the screen.
        - target: Já está em euros.
          meaning: It’s already in euros.
    is-this-on-offer:
      target: Isto está em promoção?
      english: Is this on offer?
      responses:
        - target: Está a metade do preço.
          meaning: It’s half price.
        - target: Só com o cartão da loja.
          meaning: Only with the store card.
    wont-take-after-all:
      target: Afinal não levo isto.
      english: I won’t take this after all.
      responses:
        - target: Deixe aqui.
          meaning: Leave it here.
        - target: Vou anular.
          meaning: I’ll cancel it.
    go-ahead-only-few:
      target: Passe à frente, tem pouca coisa.
      english: Go ahead, you’ve only a few things.
      responses:
        - target: Que simpatia!
          meaning: How kind!
        - target: Não tenho pressa.
          meaning: I’m in no hurry.
    ask-carrier-bag:
      intent: ask_carrier_bag
      target: Um saco, por favor.
      english: A bag, please.
      responses:
        - target: De papel ou reutilizável?
          meaning: Paper or reusable?
          answers:
            - target: De papel.
              english: Paper.
            - target: Reutilizável.
              english: Reusable.
        - target: Tire um aí de baixo.
          meaning: Take one from down there.
    decline-carrier-bag:
      intent: decline_carrier_bag
      target: Não preciso de saco.
      english: I don’t need a bag.
      responses:
        - target: Está bem.
          meaning: All right.
        - target: Quer o talão?
          meaning: Do you want the receipt?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    ask-self-checkout-help:
      intent: ask_self_checkout_help
      target: Pode ajudar-me com a caixa automática?
      english: Could you help me with the self-checkout?
      responses:
        - target: Passe aqui o código de barras.
          meaning: Scan the barcode here.
        - target: Esta só aceita cartão.
          meaning: This one only takes cards.
  Problems:
    shelf-price-was-different:
      intent: report_wrong_price
      target: O preço na prateleira era outro.
      english: The shelf price was different.
      responses:
        - target: Vou mandar verificar.
          meaning: I’ll have it checked.
        - target: Essa promoção já acabou.
          meaning: That offer has ended.
    scanned-twice:
      target: Passou isto duas vezes.
      english: You scanned this twice.
      responses:
        - target: Desculpe, já corrijo.
          meaning: Sorry, I’ll correct it.
        - target: Mostre-me o talão.
          meaning: Show me the receipt.
    self-checkout-has-frozen:
      target: A caixa automática bloqueou.
      english: The self-checkout has frozen.
      responses:
        - target: Já vou aí.
          meaning: I’m coming.
        - target: É por causa do vinho.
          meaning: It’s because of the wine.
    think-change-wrong:
      intent: report_wrong_change
      target: Acho que o troco está errado.
      english: I think the change is wrong.
      responses:
        - target: Quanto me deu?
          meaning: How much did you give me?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: small_euro_amount}
            - target: Não tenho a certeza.
              english: I’m not sure.
        - target: Vamos contar outra vez.
          meaning: Let’s count again.
    return-gone-off:
      target: Queria devolver isto, está estragado.
      english: I’d like to return this; it’s gone off.
      responses:
        - target: Quer trocar ou prefere o dinheiro?
          meaning: An exchange or your money back?
          answers:
            - target: Quero trocar.
              english: I’d like an exchange.
            - target: Prefiro o dinheiro.
              english: I’d prefer my money back.
        - target: É no apoio ao cliente.
          meaning: That’s at customer service.
    cardboard-box:
      target: Dão-me uma caixa de cartão?
      english: Could I have a cardboard box?
      responses:
        - target: Vou ver ao armazém.
          meaning: I’ll look in the stockroom.
        - target: Já foram todas.
          meaning: They’ve all gone.
