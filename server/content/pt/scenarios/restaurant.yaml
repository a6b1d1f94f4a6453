note: >-
  Greet the staff and wait to be seated. Bread, olives and cheese brought unasked are the “couvert”: you pay for what you eat, and may send
  them back. Portions are often large, and the bill comes only when you ask.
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
        - target: Reservei {time}.
          meaning: I booked {time}.
          slots: {time: for_time=20:30}
    how-many:
      speakerRole: staff
      target: Quantos são?
      english: How many of you are there?
      responses:
        - target: Somos {count}.
          meaning: There are {count} of us.
          slots: {count: group_size=2}
        - target: Sou só eu.
          meaning: It’s just me.
    table-four:
      intent: ask_table
      target: Tem mesa para {people}?
      english: Do you have a table for {people}?
      slots: {people: person_count=4}
      responses:
        - target: Tenho, por aqui.
          meaning: I do, this way.
        - target: Só daqui a meia hora.
          meaning: Not for half an hour.
    book-tomorrow-night:
      target: Queria reservar para amanhã à noite.
      english: I’d like to book for tomorrow night.
      responses:
        - target: Em que nome?
          meaning: In what name?
          answers:
            - target: Em nome de {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Amanhã estamos fechados.
          meaning: We’re closed tomorrow.
    kitchen-still-open:
      intent: ask_kitchen_open
      target: A cozinha ainda está aberta?
      english: Is the kitchen still open?
      responses:
        - target: Está, mas peça já.
          meaning: It is, but order now.
        - target: Volta a abrir às sete.
          meaning: It reopens at seven.
    prefer-sit-outside:
      intent: ask_sit_outside
      target: Preferimos ficar lá fora.
      english: We’d prefer to sit outside.
      responses:
        - target: Escolham a mesa.
          meaning: Pick a table.
        - target: Só tenho cá dentro.
          meaning: I only have room inside.
    high-chair:
      intent: ask_high_chair
      target: Tem uma cadeira para bebé?
      english: Do you have a high chair?
      responses:
        - target: Vou buscar.
          meaning: I’ll fetch one.
        - target: Estão todas ocupadas.
          meaning: They’re all in use.
    book-table:
      intent: book_table
      target: Queria reservar mesa para {people}, {day}, {time}.
      english: I’d like to book a table for {people} {day} {time}.
      slots: {people: person_count, day: on_day, time: at_time=20:00}
      responses:
        - target: Fica em que nome?
          meaning: What name shall I put?
          answers:
            - target: Em nome de {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Vou escrever.
              english: I’ll write it down.
        - target: A essa hora não temos mesa.
          meaning: We have no table at that time.
    state-table-booking:
      intent: state_table_booking
      target: Reservei uma mesa em nome de {name}.
      english: I’ve booked a table in the name of {name}.
      slots: {name: surname}
      responses:
        - target: A sua mesa está pronta.
          meaning: Your table is ready.
        - target: Aguarde um pouco, estamos a prepará-la.
          meaning: Wait a little; we’re getting it ready.
    ask-wheelchair-table:
      intent: ask_wheelchair_table
      target: Tem uma mesa com espaço para cadeira de rodas?
      english: Do you have a table with room for a wheelchair?
      responses:
        - target: Tenho, tiro uma cadeira.
          meaning: Yes, I’ll take a chair away.
        - target: Só na esplanada, a sala tem escadas.
          meaning: Only on the terrace; the dining room has stairs.
    state-dining-alone:
      intent: state_dining_alone
      target: Sou só eu.
      english: It’s just me.
      responses:
        - target: Pode ficar nesta mesa.
          meaning: You can have this table.
        - target: Quer ficar ao balcão?
          meaning: Would you like to sit at the counter?
          answers:
            - target: Pode ser.
              english: That’s fine.
            - target: Prefiro uma mesa.
              english: I’d prefer a table.
  The menu:
    ask-menu:
      intent: ask_menu
      target: A ementa, por favor.
      english: The menu, please.
      responses:
        - target: Trago já.
          meaning: I’ll bring it right away.
        - target: Os pratos estão escritos no quadro.
          meaning: The dishes are written on the board.
    menu-english:
      intent: ask_english_menu
      target: Tem a ementa em inglês?
      english: Do you have the menu in English?
      responses:
        - target: Está na última página.
          meaning: It’s on the last page.
        - target: Não, mas eu explico.
          meaning: No, but I’ll explain.
    what-dish-day:
      target: Qual é o prato do dia?
      english: What’s the dish of the day?
      responses:
        - target: Bacalhau com natas.
          meaning: Salt cod baked with cream.
        - target: Já acabou, agora é à lista.
          meaning: It’s finished; it’s à la carte now.
    what-recommend:
      intent: ask_recommendation
      target: O que recomenda?
      english: What do you recommend?
      responses:
        - target: O polvo está muito bom.
          meaning: The octopus is very good.
        - target: Prefere carne ou peixe?
          meaning: Do you prefer meat or fish?
          answers:
            - target: Carne.
              english: Meat.
            - target: Peixe.
              english: Fish.
            - target: Não como carne nem peixe.
              english: I don’t eat meat or fish.
    how-much-bread-olives:
      answerInput: price
      target: Quanto custa o pão com as azeitonas?
      english: How much are the bread and olives?
      responses:
        - target: Dois euros por pessoa.
          meaning: Two euros a head.
        - target: Estão incluídos no menu.
          meaning: They’re included in the set meal.
    take-appetisers-away-thank:
      target: Pode levar as entradas, obrigado.
      feminineForm: Pode levar as entradas, obrigada.
      english: You can take the appetisers away, thank you.
      responses:
        - target: Deixo o pão?
          meaning: Shall I leave the bread?
          answers:
            - target: Sim, o pão pode ficar.
              english: Yes, the bread can stay.
            - target: Pode levar tudo.
              english: You can take it all.
        - target: Com certeza, não vão para a conta.
          meaning: Certainly, they won’t go on the bill.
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
    is-this-spicy:
      intent: ask_dish_spicy
      target: Isto é picante?
      english: Is this spicy?
      responses:
        - target: Só um bocadinho.
          meaning: Just a little.
        - target: Não, o picante vem à parte.
          meaning: No, the chilli comes separately.
    ask-set-menu:
      intent: ask_set_menu
      target: Tem menu do dia?
      english: Is there a set menu?
      responses:
        - target: 'Temos: sopa, prato, bebida e café.'
          meaning: 'Yes: soup, main course, drink and coffee.'
        - target: Só ao almoço, durante a semana.
          meaning: Only at lunch on weekdays.
    ask-contains-sugar:
      intent: ask_contains_sugar
      target: Isto leva açúcar?
      english: Is there sugar in this?
      responses:
        - target: Sim, leva açúcar.
          meaning: Yes, there’s sugar in it.
        - target: Não, não pomos açúcar.
          meaning: No, we don’t add any sugar.
        - target: Vou perguntar à cozinha.
          meaning: I’ll ask the kitchen.
  Ordering:
    have-you-chosen:
      speakerRole: staff
      target: Já escolheram?
      english: Have you chosen?
      responses:
        - target: Já, podemos pedir.
          meaning: Yes, we can order.
        - target: Mais dois minutos, por favor.
          meaning: Two more minutes, please.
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
      intent: order_without_food
      target: Sem {food}, por favor.
      english: No {food}, please.
      slots: {food: food=coriander}
      responses:
        - target: Eu aviso a cozinha.
          meaning: I’ll tell the kitchen.
        - target: Já vem preparado, não dá para tirar.
          meaning: It’s already prepared; it can’t be left out.
    something-simple-children:
      intent: ask_plain_child_dish
      target: Tem alguma coisa simples para crianças?
      english: Do you have something simple for children?
      responses:
        - target: Frango grelhado com arroz.
          meaning: Grilled chicken and rice.
        - target: Posso fazer uma omelete.
          meaning: I can do an omelette.
    order-dish:
      intent: order_dish
      target: Para mim, {dish}, por favor.
      english: '{dish} for me, please.'
      slots: {dish: dish}
      responses:
        - target: Boa escolha.
          meaning: Good choice.
        - target: Isso já acabou.
          meaning: We’ve run out of that.
    order-meat-well-done:
      intent: order_meat_well_done
      target: Bem passado, por favor.
      english: Well done, please.
      responses:
        - target: Com certeza.
          meaning: Certainly.
        - target: Demora um pouco mais.
          meaning: It takes a little longer.
    order-meat-medium-rare:
      intent: order_meat_medium_rare
      target: Médio, mais para o mal passado, por favor.
      english: Medium rare, please.
      responses:
        - target: Rosado por dentro, então.
          meaning: Pink inside, then.
        - target: Só servimos esta carne bem passada.
          meaning: We only serve this meat well done.
    order-to-share:
      intent: order_to_share
      target: Queríamos dividir este prato.
      english: We’d like to share this dish.
      responses:
        - target: Trago dois pratos.
          meaning: I’ll bring two plates.
        - target: Olhe que a dose é pequena.
          meaning: Mind, the portion is small.
  Special requests:
    ask-more-time-to-order:
      intent: ask_more_time_to_order
      target: Precisamos de mais uns minutos.
      english: We need a few more minutes.
      responses:
        - target: Com certeza, já volto.
          meaning: Certainly, I’ll be right back.
        - target: Querem pedir já as bebidas?
          meaning: Would you like to order drinks now?
          answers:
            - target: Uma água, por favor.
              english: A water, please.
            - target: Ainda não.
              english: Not yet.
    ask-sauce-on-side:
      intent: ask_sauce_on_side
      target: Pode trazer o molho à parte?
      english: Could I have the sauce on the side?
      responses:
        - target: Com certeza.
          meaning: Certainly.
        - target: Neste prato não dá, já é feito no molho.
          meaning: Not with this dish; it’s cooked in the sauce.
    ask-little-salt:
      intent: ask_little_salt
      target: Com muito pouco sal, por favor.
      english: With very little salt, please.
      responses:
        - target: Vou avisar a cozinha.
          meaning: I’ll tell the kitchen.
        - target: Esse prato já está temperado.
          meaning: That dish is already seasoned.
    ask-move-chair:
      intent: ask_move_chair
      target: Pode tirar esta cadeira, por favor?
      english: Could you take this chair away, please?
      responses:
        - target: Claro, tiro já.
          meaning: Of course, I’ll move it right away.
        - target: Naquela mesa tem mais espaço.
          meaning: You’ll have more room at that table.
    ask-dog-water:
      intent: ask_dog_water
      target: Pode trazer um pouco de água para o meu cão?
      english: Could my dog have some water?
      responses:
        - target: Trago já.
          meaning: I’ll bring it right away.
        - target: Há uma taça com água à entrada.
          meaning: There’s a bowl of water at the entrance.
    order-plain-pasta:
      intent: order_plain_pasta
      target: Massa simples ou arroz branco, sem molho, por favor.
      english: Plain pasta or rice, with no sauce, please.
      responses:
        - target: Com um pouco de manteiga?
          meaning: With a little butter?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
        - target: Massa não temos, mas há arroz branco.
          meaning: We have no pasta, but there’s plain rice.
    ask-salad-instead:
      intent: ask_salad_instead
      target: Posso trocar o acompanhamento por salada?
      english: Could I have salad instead of the side dish?
      responses:
        - target: Pode, é o mesmo preço.
          meaning: You can; it’s the same price.
        - target: A salada paga-se à parte.
          meaning: Salad is charged separately.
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
          answers:
            - target: Tinto.
              english: Red.
            - target: Branco.
              english: White.
        - target: Meio litro chega?
          meaning: Is half a litre enough?
          answers:
            - target: Chega.
              english: That’s enough.
            - target: Um litro, por favor.
              english: A litre, please.
    serve-wine-by-glass:
      target: Servem vinho a copo?
      english: Do you serve wine by the glass?
      responses:
        - target: Só o da casa.
          meaning: Only the house wine.
        - target: Temos meias garrafas.
          meaning: We have half bottles.
    ask-tap-water:
      intent: ask_tap_water
      target: Um jarro de água da torneira, por favor.
      english: A jug of tap water, please.
      responses:
        - target: Trago já.
          meaning: I’ll bring it right away.
        - target: Não temos jarros, trago um copo.
          meaning: We have no jugs; I’ll bring a glass.
    order-bottled-water:
      intent: order_bottled_water
      target: Uma garrafa de água sem gás, por favor.
      english: A bottle of still water, please.
      responses:
        - target: Fresca ou natural?
          meaning: Chilled or at room temperature?
          answers:
            - target: Fresca.
              english: Chilled.
            - target: Natural.
              english: Room temperature.
        - target: Grande ou pequena?
          meaning: Large or small?
          answers:
            - target: Grande.
              english: Large.
            - target: Pequena.
              english: Small.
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
      intent: ask_pack_leftovers
      target: Posso levar o que sobrou?
      english: Can I take the leftovers?
      responses:
        - target: Ponho numa caixa.
          meaning: I’ll box them up.
        - target: Pode, mas paga a embalagem.
          meaning: Yes, but you pay for the container.
    ask-more-bread:
      intent: ask_more_bread
      target: Mais pão, por favor.
      english: Some more bread, please.
      responses:
        - target: Trago já.
          meaning: I’ll bring it right away.
        - target: Com manteiga?
          meaning: With butter?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    ask-cutlery:
      intent: ask_cutlery
      target: Traz-me uma faca e um garfo?
      english: Could I have a knife and fork?
      responses:
        - target: Desculpe, trago já.
          meaning: Sorry, I’ll bring them now.
        - target: Estão no cesto, na mesa.
          meaning: They’re in the basket on the table.
    praise-food:
      intent: praise_food
      target: Estava delicioso!
      english: That was delicious!
      responses:
        - target: Ainda bem que gostou.
          meaning: I’m glad you liked it.
        - target: Vou dizer à cozinheira.
          meaning: I’ll tell the cook.
    apologise-for-mess:
      intent: apologise_for_mess
      target: Desculpe a sujidade.
      english: Sorry about the mess.
      responses:
        - target: Não faz mal nenhum.
          meaning: It doesn’t matter at all.
        - target: Deixe estar, eu limpo.
          meaning: Leave it; I’ll clean it up.
  Paying:
    the-bill-please:
      intent: ask_bill
      target: A conta, por favor.
      english: The bill, please.
      responses:
        - target: Dinheiro ou cartão?
          meaning: Cash or card?
          answers:
            - target: Com cartão.
              english: By card.
            - target: Em dinheiro.
              english: In cash.
        - target: Quer contribuinte na fatura?
          meaning: Do you want a tax number on the receipt?
          answers:
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
            - target: Sim, vou escrever o número.
              english: Yes, I’ll write the number down.
    pay-separately:
      intent: ask_split_bill
      target: Podemos pagar em separado?
      english: Can we pay separately?
      responses:
        - target: Divido por quantos?
          meaning: How many ways shall I split it?
          answers:
            - target: Somos {count}.
              english: There are {count} of us.
              slots: {count: group_size=2}
            - target: Cada um paga o seu.
              english: We’ll each pay for our own.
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
      intent: ask_service_included
      target: A gorjeta está incluída?
      english: Is the tip included?
      responses:
        - target: Não, fica ao seu critério.
          meaning: No, it’s up to you.
        - target: É só uma sugestão na conta.
          meaning: It’s only a suggestion on the bill.
  Problems:
    isnt-what-ordered:
      intent: report_wrong_order
      target: Não foi isto que eu pedi.
      english: This isn’t what I ordered.
      responses:
        - target: Desculpe, vou já trocar.
          meaning: Sorry, I’ll change it now.
        - target: O que é que pediu?
          meaning: What did you order?
          answers:
            - target: Pedi {dish}.
              english: I ordered {dish}.
              slots: {dish: dish}
            - target: Vou mostrar na ementa.
              english: I’ll show you on the menu.
    cook-meat-bit-more:
      target: Pode passar mais a carne?
      english: Could you cook the meat a bit more?
      responses:
        - target: Volta já para a grelha.
          meaning: It’ll go straight back on the grill.
        - target: Quer bem passada?
          meaning: Do you want it well done?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Só mais um pouco.
              english: Just a little more.
    will-order-much-longer:
      intent: report_food_waiting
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
    report-undercooked:
      intent: report_undercooked
      target: Isto está cru por dentro.
      english: This isn’t cooked through.
      responses:
        - target: Peço desculpa, volta para a cozinha.
          meaning: I’m sorry, it’ll go back to the kitchen.
        - target: Prefere outro prato?
          meaning: Would you prefer another dish?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Basta cozinhar mais um pouco.
              english: Just cook it a little more.
    report-bill-error:
      intent: report_bill_error
      target: Acho que há um engano na conta.
      english: I think there’s a mistake in the bill.
      responses:
        - target: Vamos ver linha a linha.
          meaning: Let’s go through it line by line.
        - target: Isso é o pão e as azeitonas.
          meaning: That’s the bread and olives.
