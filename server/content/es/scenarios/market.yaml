note: >-
  Greet the stallholder and ask “¿Quién es el último?” to find your turn. Let them choose and handle the produce, and ask before taking
  photographs. Go in the morning, do not haggle over food, and expect many fish stalls to be shut on Mondays.
sections:
  At the stall:
    who-am-after-queue:
      target: ¿Quién da la vez?
      english: Who am I after in the queue?
      responses:
        - target: Yo soy la última.
          meaning: I’m the last.
        - target: Nadie, le toca a usted.
          meaning: Nobody, it’s your turn.
    what-get-today:
      speakerRole: staff
      target: ¿Qué le pongo hoy?
      english: What can I get you today?
      responses:
        - target: '{weight} de {produce}.'
          meaning: '{weight} of {produce}.'
          slots: {weight: weight=1000, produce: produce}
        - target: Todavía estoy pensando.
          meaning: I’m still thinking.
    what-fruit-season:
      intent: ask_in_season
      target: ¿Qué fruta está de temporada?
      english: What fruit is in season?
      responses:
        - target: Las cerezas están buenísimas.
          meaning: The cherries are lovely.
        - target: Ahora, naranjas y mandarinas.
          meaning: Oranges and mandarins just now.
    how-much-kilo:
      intent: ask_price_per_kilo
      target: ¿A cuánto está el kilo?
      english: How much is it a kilo?
      responses:
        - target: A tres euros.
          meaning: Three euros.
        - target: Ese precio es por cuarto.
          meaning: That price is per quarter kilo.
    shall-help-myself:
      intent: ask_pick_own
      target: ¿Me sirvo yo?
      english: Shall I help myself?
      responses:
        - target: No, yo se lo pongo.
          meaning: No, I’ll serve you.
        - target: Sí, tome una bolsa.
          meaning: Yes, take a bag.
    want-them-today:
      speakerRole: staff
      target: ¿Los quiere para hoy?
      english: Do you want them for today?
      responses:
        - target: Sí, bien maduros.
          meaning: Yes, nice and ripe.
        - target: No, para dentro de dos días.
          meaning: No, for two days’ time.
    sell-just-two-pieces:
      target: ¿Puedo llevarme solo dos piezas?
      english: Can I buy just two pieces?
      responses:
        - target: Las que quiera.
          meaning: As many as you like.
        - target: Van por bandejas.
          meaning: They’re sold by the tray.
    they-local:
      intent: ask_local_produce
      target: ¿Son de la zona?
      english: Are they local?
      responses:
        - target: De nuestra huerta.
          meaning: From our own plot.
        - target: No, vienen de Almería.
          meaning: No, they come from Almería.
    try-little-piece:
      intent: ask_taste
      target: ¿Me deja probar un trocito?
      english: May I try a little piece?
      responses:
        - target: Tome, a ver qué le parece.
          meaning: Here, see what you think.
        - target: Ese no lo tengo abierto.
          meaning: I don’t have that one open.
    ask-what-is-this:
      intent: ask_what_is_this
      target: ¿Cómo se llama esto?
      english: What’s this called?
      responses:
        - target: Eso es una chirimoya.
          meaning: That’s a custard apple.
        - target: Lo pone en el cartel.
          meaning: It’s on the sign.
    ask-ripe:
      intent: ask_ripe
      target: ¿Están maduros?
      english: Are they ripe?
      responses:
        - target: Están en su punto.
          meaning: They’re just right.
        - target: Les faltan un par de días.
          meaning: They need a couple more days.
  How much:
    buy-by-weight:
      intent: buy_by_weight
      target: '{weight} de {produce}, por favor.'
      english: '{weight} of {produce}, please.'
      slots: {weight: weight, produce: produce}
      responses:
        - target: Aquí tiene, ¿qué más?
          meaning: Here you are. What else?
          answers:
            - target: Nada más, gracias.
              english: Nothing else, thank you.
            - target: Un poco de eso también.
              english: Some of that too.
        - target: Hoy no tengo.
          meaning: I don’t have any today.
    buy-by-count:
      intent: buy_by_count
      target: Póngame {group} de estos, por favor.
      english: '{group} of these, please.'
      slots: {group: item_count}
      responses:
        - target: Le escojo los mejores.
          meaning: I’ll pick you the best ones.
        - target: Van al peso; ahora le digo cuánto es.
          meaning: They’re sold by weight; I’ll tell you how much it is.
    ask-little-more:
      intent: ask_little_more
      target: Un poco más, por favor.
      english: A little more, please.
      responses:
        - target: Usted me dice.
          meaning: Tell me when.
        - target: Es todo lo que me queda.
          meaning: That’s all I have left.
    ask-little-less:
      intent: ask_little_less
      target: Un poco menos, por favor.
      english: A little less, please.
      responses:
        - target: Le quito un poco.
          meaning: I’ll take some off.
        - target: Es lo mínimo que puedo poner.
          meaning: That’s the least I can sell.
    say-enough:
      intent: say_enough
      answerInput: price
      target: Así está bien, gracias.
      english: That’s enough, thank you.
      responses:
        - target: Son tres con cuarenta.
          meaning: That’s three euros forty.
        - target: ¿Alguna cosita más?
          meaning: Anything else?
          answers:
            - target: Nada más, gracias.
              english: Nothing else, thank you.
            - target: Sí, un poco de eso.
              english: Yes, a little of that.
  Cheese, ham and fish:
    wedge-mature-cheese:
      target: Una cuña de queso curado.
      english: A wedge of mature cheese.
      responses:
        - target: ¿De oveja o de cabra?
          meaning: Sheep’s or goat’s?
          answers:
            - target: De oveja.
              english: Sheep’s.
            - target: De cabra.
              english: Goat’s.
        - target: ¿Así de grande?
          meaning: This big?
          answers:
            - target: Sí, perfecto.
              english: Yes, perfect.
            - target: Un poco más pequeña.
              english: A little smaller.
    cheese-made-pasteurised-milk:
      intent: ask_pasteurised
      target: ¿Este queso es de leche pasteurizada?
      english: Is this cheese made with pasteurised milk?
      responses:
        - target: Sí, está pasteurizado.
          meaning: Yes, it’s pasteurised.
        - target: No, es de leche cruda.
          meaning: No, it’s raw milk.
    hundred-grams-hand-carved:
      target: Cien gramos de jamón cortado a cuchillo.
      english: A hundred grams of hand-carved ham.
      responses:
        - target: ¿Serrano o ibérico?
          meaning: Serrano or Iberian?
          answers:
            - target: Serrano.
              english: Serrano.
            - target: Ibérico.
              english: Iberian.
        - target: Ese lo corto a máquina.
          meaning: I slice that one by machine.
    vacuum-pack:
      target: ¿Me lo envasa al vacío?
      english: Could you vacuum-pack it?
      responses:
        - target: Sí, ¿en uno o dos sobres?
          meaning: Yes, in one pack or two?
          answers:
            - target: En uno.
              english: In one.
            - target: En dos.
              english: In two.
        - target: No tengo máquina.
          meaning: I don’t have a machine.
    quarter-kilo-marinated-olives:
      target: Un cuarto de aceitunas aliñadas.
      english: A quarter kilo of marinated olives.
      responses:
        - target: ¿Con hueso o sin hueso?
          meaning: With stones or pitted?
          answers:
            - target: Con hueso.
              english: With stones.
            - target: Sin hueso.
              english: Pitted.
        - target: ¿Le echo un poco de caldo?
          meaning: Shall I add some brine?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
    fish-wild-or-farmed:
      target: ¿El pescado es salvaje o de piscifactoría?
      english: Is the fish wild or farmed?
      responses:
        - target: Salvaje, de esta mañana.
          meaning: Wild, from this morning.
        - target: La dorada es de piscifactoría.
          meaning: The bream is farmed.
    shall-clean:
      speakerRole: staff
      target: ¿Se lo limpio?
      english: Shall I clean it for you?
      responses:
        - target: Sí, sin cabeza ni espinas.
          meaning: Yes, with no head or bones.
        - target: Déjelo entero, para el horno.
          meaning: Leave it whole, for the oven.
    how-cook:
      target: ¿Cómo se cocina esto?
      english: How do you cook this?
      responses:
        - target: A la plancha, vuelta y vuelta.
          meaning: On the griddle, briefly on each side.
        - target: Cocido, con un poco de sal.
          meaning: Boiled, with a little salt.
    buy-cheese-piece:
      intent: buy_cheese_piece
      target: Un trozo pequeño de ese queso, por favor.
      english: A small piece of that cheese, please.
      responses:
        - target: ¿Así le va bien?
          meaning: Is this all right?
          answers:
            - target: Sí, perfecto.
              english: Yes, perfect.
            - target: Más pequeño, por favor.
              english: Smaller, please.
        - target: Ese solo lo vendo entero.
          meaning: I only sell that one whole.
  Crafts and flea markets:
    stall-special-price:
      speakerRole: staff
      target: Si se lleva dos, le hago precio.
      english: If you take two, I’ll give you a deal.
      responses:
        - target: ¿En cuánto me los deja?
          meaning: How much would you let me have them for?
        - target: Solo quiero uno, gracias.
          meaning: I only want one, thanks.
    ask-handmade:
      intent: ask_handmade
      target: ¿Está hecho a mano?
      english: Is it handmade?
      responses:
        - target: Sí, lo hago yo en mi taller.
          meaning: Yes, I make it in my workshop.
        - target: No, ese es de fábrica.
          meaning: No, that one is factory-made.
    offer-price:
      intent: offer_price
      target: ¿Me lo deja en {amount}?
      english: Would you take {amount}?
      slots: {amount: euro_amount}
      responses:
        - target: Venga, de acuerdo.
          meaning: Go on, then.
        - target: No puedo, es precio fijo.
          meaning: I can’t, it’s a fixed price.
    say-too-expensive:
      intent: say_too_expensive
      target: Es demasiado caro para mí.
      english: That’s too expensive for me.
      responses:
        - target: Tengo este otro, más barato.
          meaning: I have this other, cheaper one.
        - target: No se lo puedo bajar más.
          meaning: I can’t go any lower.
  Finishing:
    take-photo-stall:
      target: ¿Puedo hacer una foto del puesto?
      english: May I take a photo of the stall?
      responses:
        - target: Sí, pero sin tocar.
          meaning: Yes, but don’t touch.
        - target: Ahora no, que tengo clientes.
          meaning: Not now, I have customers.
    put-here-brought-bag:
      target: Póngalo aquí, traigo bolsa.
      english: Put it in here, I’ve brought a bag.
      responses:
        - target: Lo blando se lo pongo arriba.
          meaning: I’ll put the soft things on top.
        - target: Le regalo un poco de perejil.
          meaning: I’ll throw in some parsley.
    stall-take-cards:
      target: ¿En este puesto cobran con tarjeta?
      english: Does this stall take cards?
      responses:
        - target: A partir de cinco euros.
          meaning: From five euros.
        - target: No, hay un cajero en la entrada.
          meaning: No, there’s a cash machine at the entrance.
    what-time-stalls-pack:
      answerInput: time
      target: ¿A qué hora recogen los puestos?
      english: What time do the stalls pack up?
      responses:
        - target: Sobre las dos.
          meaning: At about two.
        - target: Los bares siguen por la tarde.
          meaning: The bars carry on in the afternoon.
    ask-pack-for-travel:
      intent: ask_pack_for_travel
      target: ¿Me lo puede envolver para el viaje?
      english: Can you pack it for travelling?
      responses:
        - target: Sí, se lo protejo bien.
          meaning: Yes, I’ll protect it well.
        - target: Solo tengo papel y una bolsa.
          meaning: I only have paper and a bag.
