note: >-
  Greet the stallholder and ask “¿Quién es el último?” to find your turn. Let them choose and
  handle the produce, and ask before taking photographs. Go in the morning, do not haggle over
  food, and expect many fish stalls to be shut on Mondays.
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
        - target: Un kilo de tomates.
          meaning: A kilo of tomatoes.
        - target: Todavía estoy pensando.
          meaning: I’m still thinking.
    what-fruit-season:
      target: ¿Qué fruta está de temporada?
      english: What fruit is in season?
      responses:
        - target: Las cerezas están buenísimas.
          meaning: The cherries are lovely.
        - target: Ahora, naranjas y mandarinas.
          meaning: Oranges and mandarins just now.
    how-much-kilo:
      target: ¿A cuánto está el kilo?
      english: How much is it a kilo?
      responses:
        - target: A tres euros.
          meaning: Three euros.
        - target: Ese precio es por cuarto.
          meaning: That price is per quarter kilo.
    shall-help-myself:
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
      target: ¿Son de la zona?
      english: Are they local?
      responses:
        - target: De nuestra huerta.
          meaning: From our own plot.
        - target: No, vienen de Almería.
          meaning: No, they come from Almería.
    try-little-piece:
      target: ¿Me deja probar un trocito?
      english: May I try a little piece?
      responses:
        - target: Tome, a ver qué le parece.
          meaning: Here, see what you think.
        - target: Ese no lo tengo abierto.
          meaning: I don’t have that one open.
  Cheese, ham and fish:
    wedge-mature-cheese:
      target: Una cuña de queso curado.
      english: A wedge of mature cheese.
      responses:
        - target: ¿De oveja o de cabra?
          meaning: Sheep’s or goat’s?
        - target: ¿Así de grande?
          meaning: This big?
    cheese-made-pasteurised-milk:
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
        - target: Ese lo corto a máquina.
          meaning: I slice that one by machine.
    vacuum-pack:
      target: ¿Me lo envasa al vacío?
      english: Could you vacuum-pack it?
      responses:
        - target: Sí, ¿en uno o dos sobres?
          meaning: Yes, in one pack or two?
        - target: No tengo máquina.
          meaning: I don’t have a machine.
    quarter-kilo-marinated-olives:
      target: Un cuarto de aceitunas aliñadas.
      english: A quarter kilo of marinated olives.
      responses:
        - target: ¿Con hueso o sin hueso?
          meaning: With stones or pitted?
        - target: ¿Le echo un poco de caldo?
          meaning: Shall I add some brine?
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
      target: ¿A qué hora recogen los puestos?
      english: What time do the stalls pack up?
      responses:
        - target: Sobre las dos.
          meaning: At about two.
        - target: Los bares siguen por la tarde.
          meaning: The bars carry on in the afternoon.
