note: >-
  Say “Hola, buenos días” as you walk in, then order at the counter or wait to be served at a table. You normally pay when you leave, and
  the terrace may cost a little more. Short, direct orders are not rude, and a tip is just a few small coins.
sections:
  Arriving:
    good-morning-what-get:
      speakerRole: staff
      target: Buenos días, ¿qué le pongo?
      english: Good morning, what can I get you?
      responses:
        - target: Un café con leche, por favor.
          meaning: A white coffee, please.
        - target: Un momento, que estoy mirando.
          meaning: One moment, I’m still looking.
    here-or-take-away:
      speakerRole: staff
      target: ¿Para tomar aquí o para llevar?
      english: To have here or take away?
      responses:
        - target: Para tomar aquí.
          meaning: To have here.
        - target: Para llevar, con tapa.
          meaning: To take away, with a lid.
    order-counter:
      intent: ask_order_at_counter
      target: ¿Se pide en la barra?
      english: Do I order at the counter?
      responses:
        - target: Sí, y se lo lleva usted a la mesa.
          meaning: Yes, and you take it to your table.
        - target: Siéntese, que ahora voy.
          meaning: Take a seat, I’ll be right over.
    sit-terrace:
      target: ¿Podemos sentarnos en la terraza?
      english: Can we sit on the terrace?
      responses:
        - target: Donde quieran.
          meaning: Wherever you like.
        - target: Todavía no está montada.
          meaning: It isn’t set up yet.
    chair-free:
      intent: ask_seat_free
      target: ¿Está libre esta silla?
      english: Is this chair free?
      responses:
        - target: Sí, cójala.
          meaning: Yes, take it.
        - target: No, espero a alguien.
          meaning: No, I’m waiting for someone.
    still-serving-breakfast:
      target: ¿Todavía dan desayunos?
      english: Are you still serving breakfast?
      responses:
        - target: Sí, hasta las doce.
          meaning: Yes, until twelve.
        - target: Ya solo queda bollería.
          meaning: There are only pastries left now.
    order-takeaway:
      intent: order_takeaway
      target: Para llevar, por favor.
      english: To take away, please.
      responses:
        - target: Las tapas de los vasos están ahí.
          meaning: The lids for the cups are over there.
        - target: El vaso son diez céntimos.
          meaning: The cup is ten cents.
    order-for-here:
      intent: order_for_here
      target: Para tomar aquí, por favor.
      english: To have here, please.
      responses:
        - target: Siéntese, que se lo llevo.
          meaning: Sit down, I’ll bring it over.
        - target: Solo queda sitio en la barra.
          meaning: There’s only room at the counter.
  Coffee:
    espresso:
      intent: order_espresso
      target: Un café solo, por favor.
      english: An espresso, please.
      responses:
        - target: ¿Corto o largo?
          meaning: Short or long?
          answers:
            - target: Corto.
              english: Short.
            - target: Largo.
              english: Long.
        - target: Marchando.
          meaning: Coming up.
    order-milky-coffee:
      intent: order_milky_coffee
      target: Un café con leche, por favor.
      english: A coffee with milk, please.
      responses:
        - target: Ahora se lo llevo.
          meaning: I’ll bring it over.
        - target: ¿En taza o en vaso?
          meaning: In a cup or a glass?
          answers:
            - target: En taza.
              english: In a cup.
            - target: En vaso.
              english: In a glass.
    espresso-dash-milk:
      target: ¿Me pone un cortado?
      english: Could I have an espresso with a dash of milk?
      responses:
        - target: ¿En taza o en vaso?
          meaning: In a cup or a glass?
          answers:
            - target: En taza.
              english: In a cup.
            - target: En vaso.
              english: In a glass.
        - target: ¿Con leche normal?
          meaning: With ordinary milk?
          answers:
            - target: Sí, normal.
              english: Yes, ordinary.
            - target: Sin lactosa, por favor.
              english: Lactose-free, please.
            - target: De avena, por favor.
              english: Oat, please.
    white-coffee-weak-side:
      target: Un café con leche, corto de café.
      english: A white coffee, on the weak side.
      responses:
        - target: ¿Así está bien?
          meaning: Is that about right?
          answers:
            - target: Sí, perfecto.
              english: Yes, perfect.
            - target: Un poco más de leche.
              english: A little more milk.
        - target: ¿Grande o normal?
          meaning: Large or regular?
          answers:
            - target: Grande.
              english: Large.
            - target: Normal.
              english: Regular.
    order-black-coffee:
      intent: order_black_coffee
      target: Un americano grande, por favor.
      english: A large black coffee, please.
      responses:
        - target: Enseguida.
          meaning: Right away.
        - target: Solo tengo un tamaño.
          meaning: I only have one size.
    americano-cold-milk-side:
      target: Un americano con leche fría aparte.
      english: An americano with cold milk on the side.
      responses:
        - target: Le traigo una jarrita.
          meaning: I’ll bring you a little jug.
        - target: ¿En taza grande?
          meaning: In a large cup?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, en una normal.
              english: No, in a regular one.
    decaf:
      intent: ask_decaf
      target: Un descafeinado, por favor.
      english: A decaf, please.
      responses:
        - target: ¿De máquina o de sobre?
          meaning: From the machine, or instant?
          answers:
            - target: De máquina.
              english: From the machine.
            - target: De sobre.
              english: Instant.
        - target: Solo lo tengo de sobre.
          meaning: I only have instant.
    espresso-ice:
      target: Un café con hielo, por favor.
      english: An espresso with ice, please.
      responses:
        - target: Eche el azúcar antes que el hielo.
          meaning: Add the sugar before the ice.
        - target: ¿Solo o con leche?
          meaning: Black or white?
          answers:
            - target: Solo.
              english: Black.
            - target: Con leche.
              english: With milk.
    ask-iced-coffee:
      intent: ask_iced_coffee
      target: ¿Hacen café frío?
      english: Do you do iced coffee?
      responses:
        - target: Le pongo el café y un vaso con hielo.
          meaning: I’ll give you the coffee and a glass of ice.
        - target: Tenemos granizado de café.
          meaning: We have coffee slush.
    oat-milk:
      intent: ask_oat_milk
      target: ¿Tienen leche de avena?
      english: Do you have oat milk?
      responses:
        - target: Sí, son veinte céntimos más.
          meaning: Yes, it’s twenty cents extra.
        - target: No, solo de soja.
          meaning: No, only soya.
    hot-milk-or-lukewarm:
      speakerRole: staff
      target: ¿La leche, caliente o templada?
      english: Hot milk or lukewarm?
      responses:
        - target: Bien caliente.
          meaning: Nice and hot.
        - target: Templada, que tengo prisa.
          meaning: Lukewarm, I’m in a hurry.
    sugar-or-sweetener:
      speakerRole: staff
      target: ¿Azúcar o sacarina?
      english: Sugar or sweetener?
      responses:
        - target: Azúcar moreno, si tiene.
          meaning: Brown sugar, if you have it.
        - target: Nada, gracias.
          meaning: Neither, thanks.
  Drinks:
    order-tea:
      intent: order_tea
      target: Un té, por favor.
      english: A tea, please.
      responses:
        - target: Le traigo la caja y elige.
          meaning: I’ll bring the box and you can choose.
        - target: ¿Negro o verde?
          meaning: Black or green?
          answers:
            - target: Negro.
              english: Black.
            - target: Verde.
              english: Green.
    black-tea-little-milk:
      target: Un té negro con un poco de leche aparte.
      english: Black tea with a little milk on the side.
      responses:
        - target: ¿La leche fría?
          meaning: Cold milk?
          answers:
            - target: Sí, fría.
              english: Yes, cold.
            - target: No, caliente.
              english: No, hot.
        - target: Solo me queda té verde.
          meaning: I only have green tea left.
    what-herbal-teas:
      target: ¿Qué infusiones tienen?
      english: What herbal teas do you have?
      responses:
        - target: Manzanilla, tila y menta.
          meaning: Camomile, lime blossom and mint.
        - target: Mire, están en esta caja.
          meaning: Look, they’re in this box.
    order-orange-juice:
      intent: order_orange_juice
      target: Un zumo de naranja, por favor.
      english: An orange juice, please.
      responses:
        - target: Ahora se lo exprimo.
          meaning: I’ll squeeze it now.
        - target: Solo me queda de botella.
          meaning: I only have bottled left.
    orange-juice-fresh:
      target: ¿El zumo de naranja es natural?
      english: Is the orange juice fresh?
      responses:
        - target: Se lo hago al momento.
          meaning: I squeeze it to order.
        - target: No, es de botella.
          meaning: No, it’s bottled.
    glass-water:
      target: ¿Me da un vaso de agua?
      english: Could I have a glass of water?
      responses:
        - target: ¿Fría o del tiempo?
          meaning: Chilled or room temperature?
          answers:
            - target: Fría.
              english: Chilled.
            - target: Del tiempo.
              english: Room temperature.
        - target: Tiene la jarra al final de la barra.
          meaning: The jug is at the end of the counter.
  Food:
    anything-eat:
      speakerRole: staff
      target: ¿Algo de comer?
      english: Anything to eat?
      responses:
        - target: Sí, una tostada.
          meaning: Yes, some toast.
        - target: No, solo el café.
          meaning: No, just the coffee.
    toast-tomato-olive-oil:
      target: Una tostada con tomate y aceite.
      english: Toast with tomato and olive oil.
      responses:
        - target: ¿Media o entera?
          meaning: Half a roll or a whole one?
          answers:
            - target: Media.
              english: Half.
            - target: Entera.
              english: A whole one.
        - target: ¿Pan blanco o integral?
          meaning: White or wholemeal bread?
          answers:
            - target: Blanco.
              english: White.
            - target: Integral.
              english: Wholemeal.
    butter-jam:
      target: ¿Puede ser con mantequilla y mermelada?
      english: Can I have it with butter and jam?
      responses:
        - target: ¿De fresa o de melocotón?
          meaning: Strawberry or peach?
          answers:
            - target: De fresa.
              english: Strawberry.
            - target: De melocotón.
              english: Peach.
        - target: Solo tengo margarina.
          meaning: I only have margarine.
    slice-potato-omelette:
      target: Un pincho de tortilla, por favor.
      english: A slice of potato omelette, please.
      responses:
        - target: ¿Se lo caliento?
          meaning: Shall I warm it up?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
        - target: Sale una en cinco minutos.
          meaning: There’s one coming out in five minutes.
    churros-left:
      target: ¿Quedan churros?
      english: Are there any churros left?
      responses:
        - target: Sí, ¿cuántos quiere?
          meaning: Yes, how many would you like?
          answers:
            - target: Una ración.
              english: One portion.
            - target: Póngame {number}.
              english: I’ll have {number}.
              slots: {number: item_count=6}
        - target: Se acaban a primera hora.
          meaning: They run out early.
    griddled-croissant:
      target: Un cruasán a la plancha.
      english: A griddled croissant.
      responses:
        - target: ¿Con mermelada?
          meaning: With jam?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
        - target: Ya he apagado la plancha.
          meaning: I’ve already switched off the griddle.
    what-mixed-toastie:
      target: ¿Qué lleva el sándwich mixto?
      english: What’s in the “sándwich mixto”?
      responses:
        - target: Jamón cocido y queso.
          meaning: Cooked ham and cheese.
        - target: Jamón, queso y, si quiere, huevo.
          meaning: Ham, cheese and an egg if you like.
    what-set-breakfast-include:
      target: ¿Qué incluye el desayuno?
      english: What does the set breakfast include?
      responses:
        - target: Café, zumo y tostada.
          meaning: Coffee, juice and toast.
        - target: Café y bollo; el zumo va aparte.
          meaning: Coffee and a pastry; juice is extra.
    what-fillings-baguettes:
      target: ¿De qué son los bocadillos?
      english: What fillings do the baguettes have?
      responses:
        - target: De jamón, de lomo o de queso.
          meaning: Ham, pork loin or cheese.
        - target: Se lo hago de lo que quiera.
          meaning: I’ll make it with whatever you like.
    order-ice-cream:
      intent: order_ice_cream
      target: Un cucurucho de dos bolas, por favor.
      english: Two scoops in a cone, please.
      responses:
        - target: ¿De qué sabores?
          meaning: Which flavours?
          answers:
            - target: Chocolate y fresa.
              english: Chocolate and strawberry.
            - target: Este y este.
              english: This one and this one.
        - target: Solo tenemos helados envasados.
          meaning: We only have wrapped ice creams.
  At the table:
    what-wifi-password:
      intent: ask_wifi_password
      target: ¿Cuál es la clave del wifi?
      english: What’s the wifi password?
      responses:
        - target: Viene en el tique.
          meaning: It’s on the receipt.
        - target: No tenemos, lo siento.
          meaning: We don’t have wifi, sorry.
    socket-phone:
      intent: ask_charge_phone
      target: ¿Hay algún enchufe para el móvil?
      english: Is there a socket for my phone?
      responses:
        - target: Debajo de esa mesa.
          meaning: Under that table.
        - target: Si quiere, se lo cargo aquí.
          meaning: I can charge it here if you like.
    work-laptop-while:
      target: ¿Puedo trabajar un rato con el portátil?
      english: May I work on my laptop for a while?
      responses:
        - target: Sí, hasta la hora de comer.
          meaning: Yes, until lunchtime.
        - target: Los fines de semana, no.
          meaning: Not at weekends.
    need-key-toilet:
      target: ¿Hace falta llave para el baño?
      english: Do I need a key for the toilet?
      responses:
        - target: Sí, aquí la tiene.
          meaning: Yes, here it is.
        - target: No, está abierto.
          meaning: No, it’s open.
    dog-come:
      target: ¿Puede entrar el perro?
      english: Can my dog come in?
      responses:
        - target: Si va atado, sí.
          meaning: Yes, on a lead.
        - target: Solo en la terraza.
          meaning: Only on the terrace.
    shall-clear-away:
      speakerRole: staff
      target: ¿Le retiro esto?
      english: Shall I clear this away?
      responses:
        - target: Sí, ya he terminado.
          meaning: Yes, I’ve finished.
        - target: Todavía no, gracias.
          meaning: Not yet, thanks.
    ask-warm-baby-bottle:
      intent: ask_warm_baby_bottle
      target: ¿Me puede calentar el biberón?
      english: Could you warm up my baby’s bottle?
      responses:
        - target: Sí, démelo.
          meaning: Yes, give it here.
        - target: Le traigo una jarra de agua caliente.
          meaning: I’ll bring you a jug of hot water.
  Problems:
    heat-up-bit-more:
      target: ¿Me lo calienta un poco más?
      english: Could you heat it up a bit more?
      responses:
        - target: Claro, démelo.
          meaning: Of course, pass it here.
        - target: Mejor le hago otro.
          meaning: I’d better make you another.
    sorry-ordered-without-milk:
      target: Perdone, lo había pedido sin leche.
      english: Sorry, I ordered it without milk.
      responses:
        - target: Es verdad, se lo cambio.
          meaning: You’re right, I’ll change it.
        - target: Perdón, ese era de otra mesa.
          meaning: Sorry, that was for another table.
    spilt-coffee:
      target: Se me ha caído el café.
      english: I’ve spilt my coffee.
      responses:
        - target: No pasa nada, ahora lo limpio.
          meaning: Never mind, I’ll wipe it up.
        - target: ¿Se ha quemado?
          meaning: Did you scald yourself?
          answers:
            - target: No, estoy bien.
              english: No, I’m all right.
            - target: Sí, necesito agua fría.
              english: Yes, I need cold water.
    wipe-table-when-get:
      target: ¿Nos limpia la mesa cuando pueda?
      english: Could you wipe our table when you get a moment?
      responses:
        - target: Ahora mismo.
          meaning: Right away.
        - target: Pasen a esta, que está limpia.
          meaning: Move to this one, it’s clean.
  Paying:
    pay:
      answerInput: price
      target: ¿Me cobra, por favor?
      english: Can I pay, please?
      responses:
        - target: ¿Qué ha tomado?
          meaning: What did you have?
          answers:
            - target: Un café y una tostada.
              english: A coffee and some toast.
            - target: Lo de esa mesa.
              english: What’s on that table.
        - target: Son tres con veinte.
          meaning: That’s three euros twenty.
    cost-more-terrace:
      target: ¿Cuesta más en la terraza?
      english: Does it cost more on the terrace?
      responses:
        - target: Un diez por ciento más.
          meaning: Ten per cent more.
        - target: No, es el mismo precio.
          meaning: No, it’s the same price.
    minimum-card-payments:
      answerInput: price
      target: ¿Hay un mínimo para pagar con tarjeta?
      english: Is there a minimum for card payments?
      responses:
        - target: Sí, cinco euros.
          meaning: Yes, five euros.
        - target: No, acérquela aquí.
          meaning: No, tap it here.
    ask-amount-owed:
      intent: ask_amount_owed
      target: ¿Cuánto le debo?
      english: How much do I owe you?
      responses:
        - target: Dos con ochenta.
          meaning: Two euros eighty.
        - target: Se paga en la barra.
          meaning: You pay at the counter.
