note: >-
  Say “Bom dia” or “Boa tarde” first, and catch the waiter’s eye with “Faz favor”. “Um café” is an espresso, called “uma bica” in Lisbon.
  You usually pay on leaving, unless a sign says “pré-pagamento”.
sections:
  Arriving:
    good-morning-what-will:
      speakerRole: staff
      target: Bom dia, o que vai ser?
      english: Good morning, what will it be?
      responses:
        - target: Um café, por favor.
          meaning: An espresso, please.
        - target: Ainda estou a ver.
          meaning: I’m still looking.
    drink-here-take-away:
      speakerRole: staff
      target: É para tomar aqui ou para levar?
      english: To drink here or take away?
      responses:
        - target: Para tomar aqui.
          meaning: To drink here.
        - target: Para levar, por favor.
          meaning: To take away, please.
    sit-terrace:
      target: Podemos sentar-nos na esplanada?
      english: Can we sit on the terrace?
      responses:
        - target: Podem, já lá vou.
          meaning: You can, I’ll be right over.
        - target: A esplanada já fechou.
          meaning: The terrace has closed.
    table-free:
      target: Esta mesa está livre?
      english: Is this table free?
      responses:
        - target: Está, vou só limpar.
          meaning: It is, I’ll just wipe it.
        - target: Essa é para almoços.
          meaning: That one is for lunches.
    serve-table:
      target: Servem à mesa?
      english: Do you serve at the table?
      responses:
        - target: Servimos, pode sentar-se.
          meaning: We do, take a seat.
        - target: Tem de pedir ao balcão.
          meaning: You have to order at the counter.
    pay-before-after:
      target: Paga-se antes ou depois?
      english: Do I pay before or after?
      responses:
        - target: Paga no fim.
          meaning: You pay at the end.
        - target: Primeiro na caixa.
          meaning: At the till first.
    ask-seat-free:
      intent: ask_seat_free
      target: Este lugar está livre?
      english: Is this seat free?
      responses:
        - target: Está, sente-se.
          meaning: It is, sit down.
        - target: Estou à espera de uma pessoa.
          meaning: I’m waiting for someone.
    ask-order-at-counter:
      intent: ask_order_at_counter
      target: Pede-se ao balcão?
      english: Do I order at the counter?
      responses:
        - target: Sim, e leva para a mesa.
          meaning: Yes, and take it to your table.
        - target: Não, sente-se que eu vou lá.
          meaning: No, sit down and I’ll come over.
    order-takeaway:
      intent: order_takeaway
      target: É para levar, por favor.
      english: To take away, please.
      responses:
        - target: Ponho uma tampa.
          meaning: I’ll put a lid on.
        - target: A embalagem paga-se à parte.
          meaning: The container costs extra.
    order-for-here:
      intent: order_for_here
      target: É para tomar aqui, por favor.
      english: To have here, please.
      responses:
        - target: Eu levo à mesa.
          meaning: I’ll bring it to your table.
        - target: Ao balcão ou à mesa?
          meaning: At the counter or a table?
          answers:
            - target: Ao balcão.
              english: At the counter.
            - target: À mesa.
              english: At a table.
  Coffee:
    i-d-like-an:
      intent: order_espresso
      target: Queria um café, por favor.
      english: I’d like an espresso, please.
      responses:
        - target: Curto ou cheio?
          meaning: Short or filled to the top?
          answers:
            - target: Curto.
              english: Short.
            - target: Cheio.
              english: Filled to the top.
            - target: Normal.
              english: Regular.
        - target: Sai já.
          meaning: Coming right up.
    cup-half-coffee-half:
      intent: order_milky_coffee
      target: Uma meia de leite, se faz favor.
      english: A cup of half coffee, half milk, please.
      responses:
        - target: Clara ou escura?
          meaning: Milky or strong?
          answers:
            - target: Clara.
              english: Milky.
            - target: Escura.
              english: Strong.
        - target: Quente ou morna?
          meaning: Hot or warm?
          answers:
            - target: Quente.
              english: Hot.
            - target: Morna.
              english: Warm.
    tall-glass-milky-coffee:
      target: Para mim, um galão.
      english: A tall glass of milky coffee for me.
      responses:
        - target: De máquina?
          meaning: Made with espresso?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Tanto faz.
              english: I don’t mind.
        - target: E para comer?
          meaning: And to eat?
          answers:
            - target: Uma torrada.
              english: Toast.
            - target: Nada, obrigado.
              feminineForm: Nada, obrigada.
              english: Nothing, thank you.
    espresso-drop-milk:
      target: Um café pingado, por favor.
      english: An espresso with a drop of milk, please.
      responses:
        - target: Leite frio ou quente?
          meaning: Cold or hot milk?
          answers:
            - target: Frio.
              english: Cold.
            - target: Quente.
              english: Hot.
        - target: Só um pingo, não é?
          meaning: Just a drop, right?
          answers:
            - target: Sim, só um pingo.
              english: Yes, just a drop.
            - target: Um pouco mais.
              english: A little more.
    make-long-black-coffee:
      intent: order_black_coffee
      target: Pode tirar um abatanado?
      english: Can you make me a long black coffee?
      responses:
        - target: Com leite à parte?
          meaning: With milk on the side?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
        - target: Chávena grande, certo?
          meaning: Large cup, right?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Tanto faz.
              english: I don’t mind.
    do-you-have-decaf:
      intent: ask_decaf
      target: Tem descafeinado?
      english: Do you have decaf?
      responses:
        - target: Tenho, de máquina.
          meaning: Yes, from the machine.
        - target: Só de saqueta.
          meaning: Only instant.
    make-oat-milk:
      intent: ask_oat_milk
      target: Faz com bebida de aveia?
      english: Can you make it with oat milk?
      responses:
        - target: Faço, é mais caro.
          meaning: I can, it costs more.
        - target: Só temos de soja.
          meaning: We only have soya.
    espresso-ice:
      intent: ask_iced_coffee
      target: Um café com gelo, por favor.
      english: An espresso with ice, please.
      responses:
        - target: Trago o gelo num copo.
          meaning: I’ll bring the ice in a glass.
        - target: O gelo acabou.
          meaning: We’re out of ice.
    do-you-have-sweetener:
      target: Tem adoçante?
      english: Do you have sweetener?
      responses:
        - target: Está ao pé do açúcar.
          meaning: It’s next to the sugar.
        - target: Já lhe trago.
          meaning: I’ll bring you some.
  Drinks:
    what-teas:
      target: Que chás tem?
      english: What teas do you have?
      responses:
        - target: Preto, verde e camomila.
          meaning: Black, green and camomile.
        - target: Só de limão.
          meaning: Only lemon.
    orange-juice-fresh:
      target: O sumo de laranja é natural?
      english: Is the orange juice fresh?
      responses:
        - target: É feito na hora.
          meaning: It’s squeezed to order.
        - target: Não, é de garrafa.
          meaning: No, it’s bottled.
    water-chilled-room-temperature:
      speakerRole: staff
      target: A água, fresca ou natural?
      english: The water, chilled or at room temperature?
      responses:
        - target: Fresca, por favor.
          meaning: Chilled, please.
        - target: Natural e sem gás.
          meaning: Room temperature and still.
    glass-water:
      target: Dá-me um copo de água?
      english: Could I have a glass of water?
      responses:
        - target: Da torneira?
          meaning: From the tap?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, de garrafa.
              english: No, bottled.
        - target: Tem o jarro no balcão.
          meaning: There’s a jug on the counter.
    chocolate-milk-child:
      target: Um leite com chocolate para a criança.
      english: A chocolate milk for the child.
      responses:
        - target: Quer que aqueça?
          meaning: Shall I warm it?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
        - target: Com palhinha?
          meaning: With a straw?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
    order-tea:
      intent: order_tea
      target: Um chá, por favor.
      english: A tea, please.
      responses:
        - target: Preto ou de ervas?
          meaning: Black or herbal?
          answers:
            - target: Preto, com leite frio à parte.
              english: Black, with cold milk on the side.
            - target: De ervas.
              english: Herbal.
        - target: Trago a caixa para escolher.
          meaning: I’ll bring the box for you to choose.
    order-orange-juice:
      intent: order_orange_juice
      target: Um sumo de laranja, por favor.
      english: An orange juice, please.
      responses:
        - target: Natural ou de garrafa?
          meaning: Fresh or bottled?
          answers:
            - target: Natural.
              english: Fresh.
            - target: De garrafa.
              english: Bottled.
        - target: Acabaram as laranjas.
          meaning: We’re out of oranges.
  Food:
    anything-eat:
      speakerRole: staff
      target: E para comer, vai alguma coisa?
      english: Anything to eat?
      responses:
        - target: Um pastel de nata.
          meaning: A custard tart.
        - target: Nada, obrigado.
          feminineForm: Nada, obrigada.
          meaning: Nothing, thank you.
    toast-only-little-butter:
      target: Uma torrada com pouca manteiga.
      english: Toast with only a little butter.
      responses:
        - target: Inteira ou meia?
          meaning: A whole or a half portion?
          answers:
            - target: Inteira.
              english: A whole one.
            - target: Meia.
              english: A half.
        - target: Em pão de forma?
          meaning: On sliced bread?
          answers:
            - target: Pode ser.
              english: That’s fine.
            - target: Em pão caseiro, se tiver.
              english: On country bread, if you have it.
    ham-cheese-toastie:
      target: Queria uma tosta mista.
      english: I’d like a ham and cheese toastie.
      responses:
        - target: Demora cinco minutos.
          meaning: It takes five minutes.
        - target: Corto ao meio?
          meaning: Shall I cut it in half?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, deixe estar.
              english: No, don’t bother.
    what-sandwiches-make:
      target: Que sandes fazem?
      english: What sandwiches do you make?
      responses:
        - target: Queijo, fiambre ou presunto.
          meaning: Cheese, cooked ham or cured ham.
        - target: Só as da montra.
          meaning: Only those on display.
    what-today-soup:
      target: Qual é a sopa de hoje?
      english: What’s today’s soup?
      responses:
        - target: Creme de cenoura.
          meaning: Cream of carrot.
        - target: Só há sopa ao almoço.
          meaning: There’s only soup at lunch.
    still-serving-breakfast:
      target: Ainda servem pequenos-almoços?
      english: Are you still serving breakfast?
      responses:
        - target: Servimos o dia todo.
          meaning: We serve it all day.
        - target: Agora só torradas.
          meaning: Only toast now.
    what-savoury:
      target: Este salgado é de quê?
      english: What’s in this savoury?
      responses:
        - target: É de camarão.
          meaning: It’s prawn.
        - target: Esse é de carne.
          meaning: That one is meat.
    warm-little:
      target: Pode aquecer um bocadinho?
      english: Can you warm it a little?
      responses:
        - target: Ponho já no forno.
          meaning: I’ll pop it in the oven.
        - target: Ainda está quente.
          meaning: It’s still warm.
    order-ice-cream:
      intent: order_ice_cream
      target: Um cone com duas bolas, por favor.
      english: Two scoops in a cone, please.
      responses:
        - target: De que sabores?
          meaning: Which flavours?
          answers:
            - target: Baunilha e chocolate.
              english: Vanilla and chocolate.
            - target: O que aconselha?
              english: What do you suggest?
        - target: Já não há cones, só copos.
          meaning: We’re out of cones; there are only tubs.
  At the table:
    what-wi-fi-password:
      intent: ask_wifi_password
      target: Qual é a palavra-passe da Internet?
      english: What’s the Wi-Fi password?
      responses:
        - target: Vem no talão.
          meaning: It’s on the receipt.
        - target: Não temos Internet.
          meaning: We have no Wi-Fi.
    socket-phone:
      intent: ask_charge_phone
      target: Há uma tomada para o telemóvel?
      english: Is there a socket for my phone?
      responses:
        - target: Debaixo da mesa.
          meaning: Under the table.
        - target: Posso pô-lo a carregar aqui no balcão.
          meaning: I can charge it here at the counter.
    may-use-laptop-here:
      target: Posso usar o computador aqui?
      english: May I use my laptop here?
      responses:
        - target: Esteja à vontade.
          meaning: Feel free.
        - target: À hora de almoço, não.
          meaning: Not at lunchtime.
    key-toilet:
      target: A casa de banho tem chave?
      english: Is there a key for the toilet?
      responses:
        - target: Tem, aqui está.
          meaning: There is, here you are.
        - target: Está aberta, ao fundo.
          meaning: It’s open, at the back.
    may-clear-table:
      speakerRole: staff
      target: Posso levantar?
      english: May I clear the table?
      responses:
        - target: Pode, obrigado.
          feminineForm: Pode, obrigada.
          meaning: You may, thank you.
        - target: Ainda não acabei.
          meaning: I haven’t finished yet.
    bring-another-same:
      target: Traz-me outro igual?
      english: Could you bring me another the same?
      responses:
        - target: É para já.
          meaning: Right away.
        - target: Já desliguei a máquina.
          meaning: I’ve switched the machine off.
    ask-warm-baby-bottle:
      intent: ask_warm_baby_bottle
      target: Pode aquecer o biberão do bebé?
      english: Could you warm up my baby’s bottle?
      responses:
        - target: Posso, dê cá.
          meaning: I can, hand it over.
        - target: Trago uma caneca de água quente.
          meaning: I’ll bring a mug of hot water.
  Paying:
    how-much-owe:
      intent: ask_amount_owed
      target: Quanto lhe devo?
      english: How much do I owe you?
      responses:
        - target: Dois euros e vinte.
          meaning: Two euros twenty.
        - target: O que é que tomou?
          meaning: What did you have?
          answers:
            - target: Só um café.
              english: Just an espresso.
            - target: O que está nesta mesa.
              english: What’s on this table.
    had-two-espressos-water:
      answerInput: price
      target: Foram dois cafés e uma água.
      english: We had two espressos and a water.
      responses:
        - target: São três euros.
          meaning: That’s three euros.
        - target: Paga tudo junto?
          meaning: Paying for it all together?
          answers:
            - target: Sim, tudo junto.
              english: Yes, all together.
            - target: Não, em separado.
              english: No, separately.
    havent-got-anything-smaller:
      speakerRole: staff
      target: Não tem mais pequeno?
      english: Haven’t you got anything smaller?
      responses:
        - target: Só tenho esta nota.
          meaning: I only have this note.
        - target: Tenho aqui moedas.
          meaning: I have some coins here.
    minimum-paying-by-card:
      answerInput: price
      target: Há um mínimo para pagar com cartão?
      english: Is there a minimum for paying by card?
      responses:
        - target: Cinco euros.
          meaning: Five euros.
        - target: Só aceitamos cartões portugueses.
          meaning: We only take Portuguese cards.
  Problems:
    coffee-came-cold:
      target: O café veio frio.
      english: The coffee came cold.
      responses:
        - target: Tiro-lhe já outro.
          meaning: I’ll make you another now.
        - target: Quer a chávena escaldada?
          meaning: Would you like the cup heated?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, deixe estar.
              english: No, don’t bother.
    toast-still-hasnt-come:
      target: Ainda falta a minha torrada.
      english: My toast still hasn’t come.
      responses:
        - target: Está mesmo a sair.
          meaning: It’s just coming.
        - target: Desculpe, esqueci-me.
          meaning: Sorry, I forgot.
    spilt-coffee-sorry:
      target: Entornei o café, desculpe.
      english: I’ve spilt my coffee, sorry.
      responses:
        - target: Não faz mal, eu limpo.
          meaning: Never mind, I’ll clean it.
        - target: Queimou-se?
          meaning: Did you burn yourself?
          answers:
            - target: Não me queimei, estou bem.
              english: I didn’t; I’m fine.
            - target: Sim, preciso de água fria.
              english: Yes, I need cold water.
