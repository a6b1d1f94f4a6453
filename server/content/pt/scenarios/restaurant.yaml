note: >-
  Greet the staff and wait to be seated. Bread, olives and cheese brought unasked are the “couvert”: you pay
  for what you eat, and may send them back. Portions are often large, and the bill comes only when you ask.
sections:
  Arriving:
    good-evening-booked:
      speakerRole: staff
      target: Boa noite, tem reserva?
      english: Good evening, have you booked?
      responses:
        - target: Tenho, para as oito.
          meaning: Yes, for eight o’clock.
        - target: Não, tem mesa?
          meaning: No, do you have a table?
    how-many:
      speakerRole: staff
      target: Quantos são?
      english: How many of you are there?
      responses:
        - target: Somos duas pessoas.
          meaning: There are two of us.
        - target: Sou só eu.
          meaning: It’s just me.
    table-four:
      target: Tem mesa para quatro?
      english: Do you have a table for four?
      responses:
        - target: Tenho, venham comigo.
          meaning: I do, come with me.
        - target: Só daqui a meia hora.
          meaning: Not for half an hour.
    book-tomorrow-night:
      target: Queria reservar para amanhã à noite.
      english: I’d like to book for tomorrow night.
      responses:
        - target: Em que nome?
          meaning: In what name?
        - target: Amanhã estamos fechados.
          meaning: We’re closed tomorrow.
    kitchen-still-open:
      target: A cozinha ainda está aberta?
      english: Is the kitchen still open?
      responses:
        - target: Está, mas peça já.
          meaning: It is, but order now.
        - target: Volta a abrir às sete.
          meaning: It reopens at seven.
    prefer-sit-outside:
      target: Preferimos ficar lá fora.
      english: We’d prefer to sit outside.
      responses:
        - target: Escolham a mesa.
          meaning: Pick a table.
        - target: Só tenho cá dentro.
          meaning: I only have room inside.
    high-chair:
      target: Tem uma cadeira para bebé?
      english: Do you have a high chair?
      responses:
        - target: Vou buscar.
          meaning: I’ll fetch one.
        - target: Estão todas ocupadas.
          meaning: They’re all in use.
  Ordering:
    menu-english:
      target: Tem a ementa em inglês?
      english: Do you have the menu in English?
      responses:
        - target: Está na última página.
          meaning: It’s on the last page.
        - target: Não, mas eu explico.
          meaning: No, but I’ll explain.
    have-you-chosen:
      speakerRole: staff
      target: Já escolheram?
      english: Have you chosen?
      responses:
        - target: Já, podemos pedir.
          meaning: Yes, we can order.
        - target: Mais dois minutos, por favor.
          meaning: Two more minutes, please.
    what-dish-day:
      target: Qual é o prato do dia?
      english: What’s the dish of the day?
      responses:
        - target: Bacalhau com natas.
          meaning: Salt cod baked with cream.
        - target: Já acabou, agora é à lista.
          meaning: It’s finished; it’s à la carte now.
    what-recommend:
      target: O que recomenda?
      english: What do you recommend?
      responses:
        - target: O polvo está muito bom.
          meaning: The octopus is very good.
        - target: Prefere carne ou peixe?
          meaning: Do you prefer meat or fish?
    take-appetisers-away-thank:
      target: Pode levar as entradas, obrigado.
      feminineForm: Pode levar as entradas, obrigada.
      english: You can take the appetisers away, thank you.
      responses:
        - target: Deixo o pão?
          meaning: Shall I leave the bread?
        - target: Com certeza, não vão para a conta.
          meaning: Certainly, they won’t go on the bill.
    how-much-bread-olives:
      target: Quanto custa o pão com as azeitonas?
      english: How much are the bread and olives?
      responses:
        - target: Dois euros por pessoa.
          meaning: Two euros a head.
        - target: Estão incluídos no menu.
          meaning: They’re included in the set meal.
    one-portion-enough-two:
      target: Uma dose chega para dois?
      english: Is one portion enough for two?
      responses:
        - target: Chega e sobra.
          meaning: More than enough.
        - target: É melhor pedir duas.
          meaning: Better order two.
    half-portion:
      target: Fazem meia dose?
      english: Do you do a half portion?
      responses:
        - target: Fazemos, dá para um.
          meaning: We do, it feeds one.
        - target: Desse prato, não.
          meaning: Not of that dish.
    what-fresh-fish-today:
      target: Que peixe fresco tem hoje?
      english: What fresh fish do you have today?
      responses:
        - target: Dourada e robalo.
          meaning: Sea bream and sea bass.
        - target: À segunda não há peixe fresco.
          meaning: There’s no fresh fish on Mondays.
    price-per-kilo:
      target: O preço é ao quilo?
      english: Is the price per kilo?
      responses:
        - target: É, eu peço para pesar.
          meaning: It is, I’ll have it weighed.
        - target: Não, é por dose.
          meaning: No, per portion.
    what-come:
      target: Vem com que acompanhamento?
      english: What does it come with?
      responses:
        - target: Batata cozida e legumes.
          meaning: Boiled potatoes and vegetables.
        - target: Arroz e batata frita.
          meaning: Rice and chips.
    swap-potatoes-salad:
      target: Posso trocar as batatas por salada?
      english: Can I swap the potatoes for salad?
      responses:
        - target: Pode, é o mesmo preço.
          meaning: You can, it’s the same price.
        - target: A salada paga-se à parte.
          meaning: Salad is charged separately.
    how-steak:
      speakerRole: staff
      target: Como quer o bife?
      english: How would you like the steak?
      responses:
        - target: Mal passado.
          meaning: Rare.
        - target: Médio.
          meaning: Medium.
        - target: Bem passado.
          meaning: Well done.
    no-coriander:
      target: Sem coentros, por favor.
      english: No coriander, please.
      responses:
        - target: Eu aviso a cozinha.
          meaning: I’ll tell the kitchen.
        - target: Já estão no molho.
          meaning: It’s already in the sauce.
    is-this-spicy:
      target: Isto é picante?
      english: Is this spicy?
      responses:
        - target: Só um bocadinho.
          meaning: Just a little.
        - target: Não, o picante vem à parte.
          meaning: No, the chilli comes separately.
    something-simple-children:
      target: Tem alguma coisa simples para crianças?
      english: Do you have something simple for children?
      responses:
        - target: Frango grelhado com arroz.
          meaning: Grilled chicken and rice.
        - target: Posso fazer uma omelete.
          meaning: I can do an omelette.
  Drinks:
    and-to-drink:
      speakerRole: staff
      target: E para beber?
      english: And to drink?
      responses:
        - target: Uma água grande sem gás.
          meaning: A large still water.
        - target: Traga a carta de vinhos, por favor.
          meaning: Bring the wine list, please.
    jug-house-wine:
      target: Um jarro de vinho da casa.
      english: A jug of house wine.
      responses:
        - target: Tinto ou branco?
          meaning: Red or white?
        - target: Meio litro chega?
          meaning: Is half a litre enough?
    serve-wine-by-glass:
      target: Servem vinho a copo?
      english: Do you serve wine by the glass?
      responses:
        - target: Só o da casa.
          meaning: Only the house wine.
        - target: Temos meias garrafas.
          meaning: We have half bottles.
  During the meal:
    everything-all-right:
      speakerRole: staff
      target: Está tudo bem?
      english: Is everything all right?
      responses:
        - target: Está ótimo, obrigado.
          feminineForm: Está ótimo, obrigada.
          meaning: It’s great, thank you.
        - target: Está um pouco salgado.
          meaning: It’s a bit salty.
    bring-another-plate-so:
      target: Traz mais um prato para dividirmos?
      english: Could you bring another plate so we can share?
      responses:
        - target: Trago já.
          meaning: Right away.
        - target: Posso dividir na cozinha.
          meaning: I can split it in the kitchen.
    take-bones-out:
      target: Pode tirar as espinhas?
      english: Can you take the bones out?
      responses:
        - target: Arranjo-o já.
          meaning: I’ll fillet it now.
        - target: Já vem sem espinhas.
          meaning: It comes without bones.
    oil-vinegar:
      target: Tem azeite e vinagre?
      english: Do you have oil and vinegar?
      responses:
        - target: Trago o galheteiro.
          meaning: I’ll bring the cruet.
        - target: A salada já vem temperada.
          meaning: The salad is already dressed.
    dessert-coffee:
      speakerRole: staff
      target: Vão querer sobremesa ou café?
      english: Would you like dessert or coffee?
      responses:
        - target: Só dois cafés.
          meaning: Just two espressos.
        - target: O que tem de doces?
          meaning: What puddings do you have?
    which-desserts-homemade:
      target: Que sobremesas são caseiras?
      english: Which desserts are homemade?
      responses:
        - target: O pudim e o arroz-doce.
          meaning: The caramel pudding and the rice pudding.
        - target: São todas feitas cá.
          meaning: They’re all made here.
    take-leftovers:
      target: Posso levar o que sobrou?
      english: Can I take the leftovers?
      responses:
        - target: Ponho numa caixa.
          meaning: I’ll box them up.
        - target: Pode, mas paga a embalagem.
          meaning: Yes, but you pay for the container.
  Paying:
    the-bill-please:
      target: A conta, por favor.
      english: The bill, please.
      responses:
        - target: Dinheiro ou cartão?
          meaning: Cash or card?
        - target: Quer contribuinte na fatura?
          meaning: Do you want a tax number on the receipt?
    pay-separately:
      target: Podemos pagar em separado?
      english: Can we pay separately?
      responses:
        - target: Divido por quantos?
          meaning: How many ways shall I split it?
        - target: É uma conta por mesa.
          meaning: It’s one bill per table.
    take-foreign-cards:
      target: Aceitam cartões estrangeiros?
      english: Do you take foreign cards?
      responses:
        - target: Aceitamos, trago a máquina.
          meaning: We do, I’ll bring the machine.
        - target: Não, mas há um multibanco ao lado.
          meaning: No, but there’s a cash machine next door.
    tip-included:
      target: A gorjeta está incluída?
      english: Is the tip included?
      responses:
        - target: Não, fica ao seu critério.
          meaning: No, it’s up to you.
        - target: É só uma sugestão na conta.
          meaning: It’s only a suggestion on the bill.
  Problems:
    isnt-what-ordered:
      target: Não foi isto que eu pedi.
      english: This isn’t what I ordered.
      responses:
        - target: Desculpe, vou já trocar.
          meaning: Sorry, I’ll change it now.
        - target: O que é que pediu?
          meaning: What did you order?
    cook-meat-bit-more:
      target: Pode passar mais a carne?
      english: Could you cook the meat a bit more?
      responses:
        - target: Volta já para a grelha.
          meaning: It’ll go straight back on the grill.
        - target: Quer bem passada?
          meaning: Do you want it well done?
    will-order-much-longer:
      target: O nosso pedido ainda demora?
      english: Will our order be much longer?
      responses:
        - target: Mais cinco minutos.
          meaning: Five more minutes.
        - target: Vou ver à cozinha.
          meaning: I’ll check with the kitchen.
    didnt-eat-cheese-bill:
      target: Não comemos o queijo que está na conta.
      english: We didn’t eat the cheese that’s on the bill.
      responses:
        - target: Tem razão, vou tirar.
          meaning: You’re right, I’ll take it off.
        - target: Vou confirmar com o colega.
          meaning: I’ll check with my colleague.
