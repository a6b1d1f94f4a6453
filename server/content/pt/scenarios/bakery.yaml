note: >-
  Look for a ticket machine as you enter a “padaria”, and greet the counter with “Bom dia”. Rolls are sold by
  the piece and large loaves often by weight. Point, and let the staff handle the bread.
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
      target: A que horas sai o pão quente?
      english: When does the hot bread come out?
      responses:
        - target: Daqui a dez minutos.
          meaning: In ten minutes.
        - target: Hoje já não sai mais.
          meaning: There’s no more today.
  Bread:
    six-white-rolls:
      target: Queria seis carcaças.
      english: I’d like six white rolls.
      responses:
        - target: Só tenho quatro.
          meaning: I only have four.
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
        - target: Só de mistura.
          meaning: Only mixed flour.
    half-corn-loaf:
      target: Meia broa de milho, por favor.
      english: Half a corn loaf, please.
      responses:
        - target: Branca ou amarela?
          meaning: White or yellow?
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
        - target: Este tamanho serve?
          meaning: Will this size do?
    can-you-slice-it:
      target: Pode fatiar?
      english: Can you slice it?
      responses:
        - target: Fino ou grosso?
          meaning: Thin or thick?
        - target: Ainda está quente demais.
          meaning: It’s still too hot.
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
    softer-bread:
      target: Queria um pão mais macio.
      english: I’d like a softer bread.
      responses:
        - target: Leve pão de leite.
          meaning: Take a milk roll.
        - target: Tenho pão de forma.
          meaning: I have a sandwich loaf.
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
      target: Tem pão sem glúten, próprio para celíacos?
      english: Do you have gluten-free bread suitable for coeliacs?
      responses:
        - target: Temos, embalado e certificado sem glúten.
          meaning: We do, sealed and certified gluten-free.
          suitability: unknown
        - target: Aqui tudo apanha farinha de trigo.
          meaning: Everything here gets wheat flour on it.
          suitability: unsuitable
        - target: Não sei se é seguro para celíacos.
          meaning: I don’t know if it’s safe for coeliacs.
          suitability: unknown
  Sweet and savoury:
    chourico-roll:
      target: Um pão com chouriço, por favor.
      english: A chouriço roll, please.
      responses:
        - target: Quer quentinho?
          meaning: Do you want it nice and warm?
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
        - target: Não fazemos sandes.
          meaning: We don’t make sandwiches.
    two-chicken-pies:
      target: Duas empadas de galinha.
      english: Two chicken pies.
      responses:
        - target: Para comer já?
          meaning: To eat now?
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
      target: Duzentos gramas de biscoitos.
      english: Two hundred grams of biscuits.
      responses:
        - target: De limão ou de canela?
          meaning: Lemon or cinnamon?
        - target: Vêm em pacotes.
          meaning: They come in packets.
    sell-cake-by-slice:
      target: Vende o bolo à fatia?
      english: Do you sell the cake by the slice?
      responses:
        - target: Vendo, assim está bem?
          meaning: I do, is this much all right?
        - target: Só inteiro ou metade.
          meaning: Only whole or half.
    easter-loaf:
      target: Tem folar?
      english: Do you have the Easter loaf?
      responses:
        - target: Doce ou de carne?
          meaning: Sweet or with meat?
        - target: Só na Páscoa.
          meaning: Only at Easter.
    not-one-one-beside:
      target: Esse não, o do lado.
      english: Not that one, the one beside it.
      responses:
        - target: Este aqui?
          meaning: This one here?
        - target: O das sementes?
          meaning: The seeded one?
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
        - target: Ponho um papel no meio.
          meaning: I’ll put paper between them.
  Orders and problems:
    will-keep-ten-rolls:
      target: Guarda-me dez pães para amanhã?
      english: Will you keep ten rolls for me tomorrow?
      responses:
        - target: A que horas passa cá?
          meaning: What time will you come by?
        - target: Guardo, se deixar pago.
          meaning: I will if you pay now.
    come-collect-order:
      target: Venho levantar uma encomenda.
      english: I’ve come to collect an order.
      responses:
        - target: Ficou em que nome?
          meaning: What name is it under?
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
    missed-turn:
      target: Deixei passar a minha vez.
      english: I missed my turn.
      responses:
        - target: Que número tem?
          meaning: What number do you have?
        - target: Tire outra senha, por favor.
          meaning: Take another ticket, please.
