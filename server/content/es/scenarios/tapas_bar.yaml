note: >-
  Find a gap at the counter, say “Hola” and order drinks first, then food a few plates at a time. A tapa is a small portion, while a “media”
  and a “ración” are for sharing; in the Basque Country you order pintxos instead. Pay on leaving, and expect a free tapa only in some
  towns, such as Granada.
sections:
  Arriving:
    here-tapas-or-meal:
      speakerRole: staff
      target: ¿Para tapear o para comer?
      english: Are you here for tapas or a meal?
      responses:
        - target: Solo unas tapas.
          meaning: Just some tapas.
        - target: Para comer, en mesa.
          meaning: For a meal, at a table.
    squeeze-here:
      isKeyPhrase: true
      target: ¿Nos podemos poner en este hueco?
      english: Can we squeeze in here?
      responses:
        - target: Sí, ahora les limpio.
          meaning: Yes, I’ll wipe it down.
        - target: Ahí no, que pasan los camareros.
          meaning: Not there, the waiters come through.
    serve-tapas-tables:
      target: ¿Sirven tapas en las mesas?
      english: Do you serve tapas at the tables?
      responses:
        - target: Sí, igual que en barra.
          meaning: Yes, the same as at the bar.
        - target: En mesa, solo raciones.
          meaning: Only full portions at tables.
    tapa-come-drink:
      isKeyPhrase: true
      isWidgetEligible: true
      target: ¿La tapa viene con la bebida?
      english: Does a tapa come with the drink?
      responses:
        - target: Sí, una con cada consumición.
          meaning: Yes, one with each drink.
        - target: No, se piden aparte.
          meaning: No, you order them separately.
  Choosing:
    what-cabinet:
      isKeyPhrase: true
      isWidgetEligible: true
      target: ¿Qué es eso de la vitrina?
      english: What’s that in the cabinet?
      responses:
        - target: Ensaladilla, con patata y atún.
          meaning: Russian salad, with potato and tuna.
        - target: Oreja de cerdo.
          meaning: Pig’s ear.
    what-croquettes:
      target: ¿De qué son las croquetas?
      english: What’s in the croquettes?
      responses:
        - target: De jamón o de bacalao.
          meaning: Ham or salt cod.
        - target: Hoy, de setas.
          meaning: Wild mushroom today.
    fresh-anchovies-fried-or:
      target: ¿Los boquerones son fritos o en vinagre?
      english: Are the fresh anchovies fried or pickled?
      responses:
        - target: Los tengo de las dos formas.
          meaning: I have them both ways.
        - target: Solo en vinagre.
          meaning: Only pickled.
    omelette-well-set:
      target: ¿La tortilla está muy cuajada?
      english: Is the omelette well set?
      responses:
        - target: No, es jugosa por dentro.
          meaning: No, it’s runny inside.
        - target: Sí, bien hecha.
          meaning: Yes, cooked through.
    how-many-come-portion:
      answerInput: number
      target: ¿Cuántas vienen en la ración?
      english: How many come in a portion?
      responses:
        - target: Vienen seis.
          meaning: There are six.
        - target: Ocho, pero le pongo las que quiera.
          meaning: Eight, but you can have as many as you like.
    help-myself-pintxos:
      target: ¿Los pinchos los cojo yo?
      english: Do I help myself to the pintxos?
      responses:
        - target: Los fríos, sí; tome un plato.
          meaning: The cold ones, yes; take a plate.
        - target: No, dígame cuáles y se los pongo.
          meaning: No, tell me which and I’ll serve them.
  Ordering:
    tapa-half-portion-or:
      speakerRole: staff
      target: ¿Tapa, media o ración?
      english: A tapa, a half portion or a full one?
      responses:
        - target: Una tapa, para probar.
          meaning: A tapa, to try it.
        - target: Media, para los dos.
          meaning: A half, for the two of us.
    give-three-tapas-choice:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Pónganos tres tapas, las que usted quiera.
      english: Give us three tapas, your choice.
      responses:
        - target: ¿Comen de todo?
          meaning: Do you eat everything?
          answers:
            - target: Sí, de todo.
              english: Yes, everything.
            - target: Nada que lleve {food}.
              english: Nothing with {food} in it.
              slots: {food: food=meat}
        - target: Les saco dos calientes y una fría.
          meaning: I’ll bring two hot and one cold.
    portion-potatoes-spicy-sauce:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Una de bravas.
      english: A portion of potatoes in spicy sauce.
      responses:
        - target: ¿Con alioli también?
          meaning: With aioli too?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
        - target: Pican bastante, le aviso.
          meaning: They’re pretty hot, I warn you.
    half-portion-iberian-ham:
      target: Media de jamón ibérico.
      english: A half portion of Iberian ham.
      responses:
        - target: ¿De bellota?
          meaning: Acorn-fed?
          answers:
            - target: Sí, de bellota.
              english: Yes, acorn-fed.
            - target: No, del más económico.
              english: No, the cheaper one.
        - target: ¿Con pan con tomate?
          meaning: With tomato bread?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
    garlic-prawns:
      target: Unas gambas al ajillo.
      english: Some garlic prawns.
      responses:
        - target: Cuidado, que la cazuela quema.
          meaning: Careful, the dish is hot.
        - target: Tardan diez minutos.
          meaning: They take ten minutes.
    same-as-they-having:
      target: Lo mismo que están tomando ellos.
      english: The same as they’re having.
      responses:
        - target: Son pimientos de Padrón.
          meaning: Those are Padrón peppers.
        - target: Se han llevado la última.
          meaning: They got the last one.
    what-name-shall-put:
      speakerRole: staff
      target: ¿A qué nombre lo apunto?
      english: What name shall I put it under?
      responses:
        - target: Se lo escribo.
          meaning: I’ll write it for you.
        - target: Estamos en aquel barril.
          meaning: We’re at that barrel over there.
  Finishing:
    still-waiting-tapa:
      target: Nos falta una tapa.
      english: We’re still waiting for one tapa.
      responses:
        - target: Sale ahora mismo.
          meaning: It’s coming right now.
        - target: No la tengo apuntada, ¿cuál era?
          meaning: I don’t have it down. Which was it?
          answers:
            - target: 'Era esto: {dish}.'
              english: 'It was this: {dish}.'
              slots: {dish: dish}
            - target: Se la señalo en la carta.
              english: I’ll point to it on the menu.
    where-put-cocktail-sticks:
      target: ¿Dónde dejo los palillos?
      english: Where do I put the cocktail sticks?
      responses:
        - target: En el plato, que luego los cuento.
          meaning: On the plate, I’ll count them later.
        - target: En la papelera de abajo.
          meaning: In the bin below.
    what:
      speakerRole: staff
      target: ¿Qué han tomado?
      english: What did you have?
      responses:
        - target: Dos cañas y tres tapas.
          meaning: Two small beers and three tapas.
        - target: Cuatro pinchos y dos vinos.
          meaning: Four pintxos and two wines.
    which-bar-go-next:
      target: ¿A qué bar iría usted ahora?
      english: Which bar would you go to next?
      responses:
        - target: Al de enfrente, por el pulpo.
          meaning: The one opposite, for the octopus.
        - target: Siga esta calle, son todos buenos.
          meaning: Carry on down this street, they’re all good.
