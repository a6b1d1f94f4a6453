note: >-
  Look for a ticket machine as you enter a “padaria”, and greet the counter with “Bom dia”. Rolls are sold by the piece and large loaves
  often by weight. Point, and let the staff handle the bread.
sections:
  Arriving:
    need-take-ticket:
      target: É preciso tirar senha?
      english: Do I need to take a ticket?
      responses:
        - target: É, ao pé da porta.
          meaning: Yes, by the door.
        - target: Não, pode pedir.
          meaning: No, go ahead and order.
    who-last-queue:
      intent: ask_last_in_queue
      target: Quem é o último da fila?
      english: Who’s last in the queue?
      responses:
        - target: Sou eu.
          meaning: I am.
        - target: É aquela senhora.
          meaning: That lady is.
    who-next:
      speakerRole: staff
      target: Quem está a seguir?
      english: Who’s next?
      responses:
        - target: Sou eu, bom dia.
          meaning: Me, good morning.
        - target: Este senhor está primeiro.
          meaning: This gentleman is first.
    being-served:
      speakerRole: staff
      target: Já fez o seu pedido?
      english: Have you ordered yet?
      responses:
        - target: Ainda não.
          meaning: Not yet.
        - target: Já, obrigado.
          feminineForm: Já, obrigada.
          meaning: Yes, thank you.
    when-hot-bread-come:
      answerInput: time
      target: A que horas sai o pão quente?
      english: When does the hot bread come out?
      responses:
        - target: Daqui a dez minutos.
          meaning: In ten minutes.
        - target: Hoje já não sai mais.
          meaning: There’s no more today.
  Bread:
    six-white-rolls:
      intent: order_bread_rolls
      target: Queria {rolls}.
      english: I’d like {rolls}.
      slots: {rolls: roll_count}
      responses:
        - target: Já não tenho carcaças.
          meaning: I have no white rolls left.
        - target: Acabaram de sair.
          meaning: They’ve just come out.
    well-baked-paler:
      speakerRole: staff
      target: Mais cozido ou menos cozido?
      english: Well baked or paler?
      responses:
        - target: Bem cozido.
          meaning: Well baked.
        - target: Mais clarinho.
          meaning: On the pale side.
    wholemeal-bread:
      target: Tem pão integral?
      english: Do you have wholemeal bread?
      responses:
        - target: Grande ou pequeno?
          meaning: Large or small?
          answers:
            - target: Grande.
              english: Large.
            - target: Pequeno.
              english: Small.
        - target: Só de mistura.
          meaning: Only mixed flour.
    half-corn-loaf:
      target: Meia broa de milho, por favor.
      english: Half a corn loaf, please.
      responses:
        - target: Branca ou amarela?
          meaning: White or yellow?
          answers:
            - target: Branca.
              english: White.
            - target: Amarela.
              english: Yellow.
        - target: Só vendemos inteira.
          meaning: We only sell it whole.
    which-rye:
      target: Qual é o de centeio?
      english: Which is the rye?
      responses:
        - target: O mais escuro.
          meaning: The darkest one.
        - target: Hoje não fizemos.
          meaning: We didn’t make any today.
    take-alentejo-loaf:
      target: Levo um pão alentejano.
      english: I’ll take an Alentejo loaf.
      responses:
        - target: De quilo?
          meaning: A one-kilo loaf?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: De meio quilo.
              english: A half-kilo one.
        - target: Este tamanho serve?
          meaning: Will this size do?
          answers:
            - target: Pode ser.
              english: That’s fine.
            - target: Um mais pequeno.
              english: A smaller one.
    can-you-slice-it:
      intent: ask_slice_bread
      target: Pode fatiar?
      english: Can you slice it?
      responses:
        - target: Fino ou grosso?
          meaning: Thin or thick?
          answers:
            - target: Fino.
              english: Thin.
            - target: Grosso.
              english: Thick.
        - target: Ainda está quente demais.
          meaning: It’s still too hot.
    softer-bread:
      target: Queria um pão mais macio.
      english: I’d like a softer bread.
      responses:
        - target: Leve pão de leite.
          meaning: Take a milk roll.
        - target: Tenho pão de forma.
          meaning: I have a sandwich loaf.
    order-loaf:
      intent: order_loaf
      target: Um pão grande, por favor.
      english: A large loaf, please.
      responses:
        - target: De trigo ou de mistura?
          meaning: Wheat or mixed flour?
          answers:
            - target: De trigo.
              english: Wheat.
            - target: De mistura.
              english: Mixed flour.
        - target: Já só tenho pão pequeno.
          meaning: I only have small ones left.
  About the bread:
    bread-today:
      target: Este pão é de hoje?
      english: Is this bread today’s?
      responses:
        - target: É desta manhã.
          meaning: It’s from this morning.
        - target: É de ontem, bom para torradas.
          meaning: It’s yesterday’s, good for toast.
    which-keeps-longest:
      target: Qual aguenta mais dias?
      english: Which keeps longest?
      responses:
        - target: O de centeio.
          meaning: The rye.
        - target: Este, embrulhado num pano.
          meaning: This one, wrapped in a cloth.
    make-sourdough:
      target: Fazem pão de massa mãe?
      english: Do you make sourdough?
      responses:
        - target: Só ao sábado.
          meaning: Only on Saturdays.
        - target: É este redondo.
          meaning: It’s this round one.
    salt-free-bread:
      target: Há pão sem sal?
      english: Is there any salt-free bread?
      responses:
        - target: Há estas bolinhas.
          meaning: There are these little rolls.
        - target: Só por encomenda.
          meaning: Only to order.
    baked-wood-oven:
      target: É cozido em forno a lenha?
      english: Is it baked in a wood oven?
      responses:
        - target: O grande, sim.
          meaning: The big one is.
        - target: Não, o forno é elétrico.
          meaning: No, the oven is electric.
    sold-by-weight-by:
      target: Vende-se ao peso ou à unidade?
      english: Is it sold by weight or by the piece?
      responses:
        - target: À unidade.
          meaning: By the piece.
        - target: Esse é ao peso.
          meaning: That one is by weight.
    gluten-free-bread-suitable:
      dietaryRestriction: coeliac
      target: Tem pão sem glúten, próprio para celíacos, sem vestígios?
      english: Do you have gluten-free bread suitable for coeliacs, with no traces?
      responses:
        - target: Temos, embalado e certificado, sem vestígios de glúten.
          meaning: We do, sealed and certified, with no traces of gluten.
          suitability: unknown
        - target: Aqui tudo apanha farinha de trigo.
          meaning: Everything here gets wheat flour on it.
          suitability: unsuitable
        - target: Não sei se é seguro para celíacos.
          meaning: I don’t know if it’s safe for coeliacs.
          suitability: unknown
  A quick bite:
    order-croissant:
      intent: order_croissant
      target: Um croissant, por favor.
      english: A croissant, please.
      responses:
        - target: Simples ou misto?
          meaning: Plain, or with ham and cheese?
          answers:
            - target: Simples.
              english: Plain.
            - target: Misto.
              english: With ham and cheese.
        - target: Folhado ou brioche?
          meaning: Flaky or brioche-style?
          answers:
            - target: Folhado.
              english: Flaky.
            - target: Brioche.
              english: Brioche-style.
    ask-filling:
      intent: ask_filling
      target: É recheado com quê?
      english: What’s it filled with?
      responses:
        - target: Com creme de ovo.
          meaning: Egg custard.
        - target: Não tem recheio.
          meaning: It has no filling.
    order-cake-slice:
      intent: order_cake_slice
      target: Uma fatia daquele bolo, por favor.
      english: A slice of that cake, please.
      responses:
        - target: Para comer aqui?
          meaning: To eat here?
          answers:
            - target: Para comer aqui.
              english: To eat here.
            - target: Para levar.
              english: To take away.
        - target: Esse só se vende inteiro.
          meaning: That one is only sold whole.
    ask-sandwiches:
      intent: ask_sandwiches
      target: Tem sandes?
      english: Do you have sandwiches?
      responses:
        - target: Faço na hora, de queijo ou de fiambre.
          meaning: I make them to order, cheese or ham.
        - target: Não, só salgados.
          meaning: No, only savouries.
    ask-heat-up:
      intent: ask_heat_up
      target: Pode aquecer?
      english: Could you heat it up?
      responses:
        - target: Posso, é um minuto.
          meaning: I can, it’ll take a minute.
        - target: Aqui não temos como aquecer.
          meaning: We’ve no way to heat it here.
  Sweet and savoury:
    chourico-roll:
      target: Um pão com chouriço, por favor.
      english: A chouriço roll, please.
      responses:
        - target: Quer quentinho?
          meaning: Do you want it nice and warm?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Tanto faz.
              english: I don’t mind.
        - target: Ainda está no forno.
          meaning: It’s still in the oven.
    what-pao-de-deus:
      target: O que leva o pão de Deus?
      english: What’s in the pão de Deus?
      responses:
        - target: Coco e ovo por cima.
          meaning: Coconut and egg on top.
        - target: É um pão doce com coco.
          meaning: It’s a sweet bun with coconut.
    put-cheese-roll:
      target: Pode pôr queijo neste pão?
      english: Can you put cheese in this roll?
      responses:
        - target: Com manteiga?
          meaning: With butter?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Não, obrigado.
              feminineForm: Não, obrigada.
              english: No, thank you.
        - target: Não fazemos sandes.
          meaning: We don’t make sandwiches.
    two-chicken-pies:
      target: Duas empadas de galinha.
      english: Two chicken pies.
      responses:
        - target: Para comer já?
          meaning: To eat now?
          answers:
            - target: Sim, para comer já.
              english: Yes, to eat now.
            - target: Para levar.
              english: To take away.
        - target: Só sobrou uma.
          meaning: There’s only one left.
    puff-pastry-sweet-savoury:
      target: Esse folhado é doce ou salgado?
      english: Is that puff pastry sweet or savoury?
      responses:
        - target: É doce, de maçã.
          meaning: Sweet, with apple.
        - target: Salgado, de salsicha.
          meaning: Savoury, with sausage.
    two-hundred-grams-biscuits:
      target: '{weight} de biscoitos.'
      english: '{weight} of biscuits.'
      slots: {weight: weight=two_hundred_grams}
      responses:
        - target: De limão ou de canela?
          meaning: Lemon or cinnamon?
          answers:
            - target: De limão.
              english: Lemon.
            - target: De canela.
              english: Cinnamon.
        - target: Vêm em pacotes.
          meaning: They come in packets.
    sell-cake-by-slice:
      target: Vende o bolo à fatia?
      english: Do you sell the cake by the slice?
      responses:
        - target: Vendo, assim está bem?
          meaning: I do, is this much all right?
          answers:
            - target: Assim está bem.
              english: That’s fine like that.
            - target: Mais fina, por favor.
              english: Thinner, please.
        - target: Só inteiro ou metade.
          meaning: Only whole or half.
    easter-loaf:
      target: Tem folar?
      english: Do you have the Easter loaf?
      responses:
        - target: Doce ou de carne?
          meaning: Sweet or with meat?
          answers:
            - target: Doce.
              english: Sweet.
            - target: De carne.
              english: With meat.
        - target: Só na Páscoa.
          meaning: Only at Easter.
    not-one-one-beside:
      target: Esse não, o do lado.
      english: Not that one, the one beside it.
      responses:
        - target: Este aqui?
          meaning: This one here?
          answers:
            - target: Esse mesmo.
              english: That’s the one.
            - target: Não, o outro.
              english: No, the other one.
        - target: O das sementes?
          meaning: The seeded one?
          answers:
            - target: Esse mesmo.
              english: That’s the one.
            - target: Não, o outro.
              english: No, the other one.
    sell-milk-too:
      target: Também vendem leite?
      english: Do you sell milk too?
      responses:
        - target: Está no frigorífico.
          meaning: It’s in the fridge.
        - target: Só no supermercado.
          meaning: Only at the supermarket.
  Paying:
    anything-else:
      speakerRole: staff
      target: Mais alguma coisa?
      english: Anything else?
      responses:
        - target: É tudo, obrigado.
          feminineForm: É tudo, obrigada.
          meaning: That’s all, thank you.
        - target: Mais dois destes.
          meaning: Two more of these.
    would-you-like-a:
      speakerRole: staff
      target: Quer um saquinho?
      english: Would you like a bag?
      responses:
        - target: De papel, por favor.
          meaning: A paper one, please.
        - target: Trouxe o meu.
          meaning: I brought my own.
    twenty-cents:
      speakerRole: staff
      target: Tem os vinte cêntimos?
      english: Do you have the twenty cents?
      responses:
        - target: Tenho, aqui estão.
          meaning: Yes, here you are.
        - target: Não tenho moedas.
          meaning: I have no coins.
    how-much-each-one:
      answerInput: price
      target: Quanto é cada um?
      english: How much is each one?
      responses:
        - target: Trinta cêntimos.
          meaning: Thirty cents.
        - target: Depende do peso.
          meaning: It depends on the weight.
    put-money-machine:
      target: Ponho o dinheiro na máquina?
      english: Do I put the money in the machine?
      responses:
        - target: Sim, o troco sai em baixo.
          meaning: Yes, the change comes out below.
        - target: Não, dê-me a mim.
          meaning: No, give it to me.
    bag-them-separately:
      target: Pode pôr em sacos separados?
      english: Can you bag them separately?
      responses:
        - target: Os doces num e o pão noutro?
          meaning: Cakes in one and bread in another?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Um saco para cada coisa.
              english: One bag for each thing.
        - target: Ponho um papel no meio.
          meaning: I’ll put paper between them.
    finish-order:
      intent: finish_order
      answerInput: price
      target: É tudo, obrigado.
      feminineForm: É tudo, obrigada.
      english: That’s all, thank you.
      responses:
        - target: São dois euros e dez.
          meaning: That’s two euros ten.
        - target: Paga ali na caixa.
          meaning: You pay at the till over there.
  Orders and problems:
    will-keep-ten-rolls:
      target: Guarda-me dez pães para amanhã?
      english: Will you keep ten rolls for me tomorrow?
      responses:
        - target: A que horas passa cá?
          meaning: What time will you come by?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: around_time=09:00}
            - target: Logo que abrirem.
              english: As soon as you open.
        - target: Guardo, se deixar pago.
          meaning: I will if you pay now.
    come-collect-order:
      target: Venho levantar uma encomenda.
      english: I’ve come to collect an order.
      responses:
        - target: Ficou em que nome?
          meaning: What name is it under?
          answers:
            - target: Em nome de {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Vou escrever.
              english: I’ll write it down.
        - target: Ainda não está pronta.
          meaning: It isn’t ready yet.
    open-sundays:
      target: Abrem ao domingo?
      english: Do you open on Sundays?
      responses:
        - target: Só de manhã.
          meaning: Mornings only.
        - target: Domingo é dia de descanso.
          meaning: Sunday is our day off.
    roll-missing-from-bag:
      target: Falta um pão no saco.
      english: There’s a roll missing from the bag.
      responses:
        - target: Desculpe, aqui tem.
          meaning: Sorry, here you are.
        - target: Quantos pediu?
          meaning: How many did you ask for?
          answers:
            - target: Pedi {count}.
              english: I asked for {count}.
              slots: {count: number=6}
            - target: Está no talão.
              english: It’s on the receipt.
    missed-turn:
      target: Deixei passar a minha vez.
      english: I missed my turn.
      responses:
        - target: Que número tem?
          meaning: What number do you have?
          answers:
            - target: O número {number}.
              english: Number {number}.
              slots: {number: number}
            - target: Aqui está a senha.
              english: Here’s my ticket.
        - target: Tire outra senha, por favor.
          meaning: Take another ticket, please.
