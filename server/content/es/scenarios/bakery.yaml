note: >-
  Greet the shop and, if there is no clear queue, ask “¿Quién es el último?” to find your turn. Point rather than touch. Bread is sold by
  the piece and small pastries often by weight; lard (manteca) and almonds are common in traditional sweets.
sections:
  Arriving:
    who-last-queue:
      intent: ask_last_in_queue
      target: ¿Quién es el último?
      english: Who’s last in the queue?
      responses:
        - target: Yo, va usted detrás de mí.
          meaning: I am, you’re after me.
        - target: Hay que coger número.
          meaning: You need to take a ticket.
    whose-turn:
      speakerRole: staff
      target: ¿A quién le toca?
      english: Whose turn is it?
      responses:
        - target: A mí, gracias.
          meaning: Mine, thanks.
        - target: Esta señora estaba antes.
          meaning: This lady was first.
    what-give:
      speakerRole: staff
      target: ¿Qué le pongo?
      english: What can I get you?
      responses:
        - target: Una barra, por favor.
          meaning: A baguette, please.
        - target: Dos de esos de ahí.
          meaning: Two of those there.
    bake-bread-here:
      target: ¿Hacen el pan aquí?
      english: Do you bake the bread here?
      responses:
        - target: Sí, el obrador está detrás.
          meaning: Yes, the bakehouse is at the back.
        - target: Nos lo traen cada mañana.
          meaning: It’s delivered every morning.
    open-sundays:
      target: ¿Abren los domingos?
      english: Do you open on Sundays?
      responses:
        - target: Solo por la mañana.
          meaning: Only in the morning.
        - target: No, el domingo descansamos.
          meaning: No, Sunday is our day off.
  Bread:
    stick-bread:
      intent: order_loaf
      target: Una barra de pan, por favor.
      english: A stick of bread, please.
      responses:
        - target: ¿Normal o rústica?
          meaning: Ordinary or rustic?
          answers:
            - target: Normal.
              english: Ordinary.
            - target: Rústica.
              english: Rustic.
        - target: Tome, aún está caliente.
          meaning: Here, it’s still warm.
    pale-or-well-baked:
      speakerRole: staff
      target: ¿La quiere blanquita o tostada?
      english: Would you like it pale or well baked?
      responses:
        - target: Más bien tostada.
          meaning: On the well-baked side.
        - target: La más blanda que tenga.
          meaning: The softest you have.
    sell-half-round-loaf:
      target: ¿Me vende media hogaza?
      english: Can I buy half a round loaf?
      responses:
        - target: Sí, se la parto.
          meaning: Yes, I’ll cut it for you.
        - target: Solo la vendo entera.
          meaning: I only sell it whole.
    slice:
      intent: ask_slice_bread
      target: ¿Me lo corta en rebanadas?
      english: Could you slice it?
      responses:
        - target: ¿Finas o gruesas?
          meaning: Thin or thick?
          answers:
            - target: Finas.
              english: Thin.
            - target: Gruesas.
              english: Thick.
        - target: Está muy caliente para cortarlo.
          meaning: It’s too hot to slice.
    wholemeal-bread:
      target: ¿Tienen pan integral?
      english: Do you have wholemeal bread?
      responses:
        - target: En barra y de molde.
          meaning: As a stick or a tin loaf.
        - target: Solo me queda de centeno.
          meaning: I only have rye left.
    which-sourdough:
      target: ¿Cuál es de masa madre?
      english: Which one is sourdough?
      responses:
        - target: El redondo de arriba.
          meaning: The round one at the top.
        - target: Todos los de este lado.
          meaning: All the ones on this side.
    four-rolls-sandwiches:
      intent: order_bread_rolls
      target: '{rolls}.'
      english: '{rolls}.'
      slots: {rolls: roll_count}
      responses:
        - target: ¿Le abro el pan?
          meaning: Shall I cut the bread open?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
        - target: Se me han terminado.
          meaning: I’ve run out.
    when-next-batch-bread:
      answerInput: time
      target: ¿Cuándo sale más pan?
      english: When is the next batch of bread out?
      responses:
        - target: En un cuarto de hora.
          meaning: In a quarter of an hour.
        - target: Hoy ya no hacemos más.
          meaning: We aren’t baking any more today.
    which-bread-keep-until:
      target: ¿Qué pan aguanta hasta mañana?
      english: Which bread will keep until tomorrow?
      responses:
        - target: La hogaza dura varios días.
          meaning: The round loaf lasts several days.
        - target: Este, si lo guarda en un paño.
          meaning: This one, if you keep it in a cloth.
    unsalted-bread:
      target: ¿Hay pan sin sal?
      english: Is there any unsalted bread?
      responses:
        - target: Sí, estas barritas.
          meaning: Yes, these small sticks.
        - target: Solo por encargo.
          meaning: Only to order.
    gluten-free-bread-suitable:
      dietaryRestriction: coeliac
      target: ¿Tienen pan sin gluten ni trazas, apto para celíacos?
      english: Do you have bread with no gluten and no traces, suitable for coeliacs?
      responses:
        - target: Tenemos uno sin gluten ni trazas, envasado y certificado.
          meaning: We have one with no gluten and no traces, packaged and certified.
          suitability: unknown
        - target: Aquí todo tiene contacto con harina de trigo.
          meaning: Everything here comes into contact with wheat flour.
          suitability: unsuitable
        - target: No sé si es apto; voy a mirar la etiqueta.
          meaning: I don’t know if it’s suitable; I’ll check the label.
          suitability: unknown
  Pastries:
    pain-au-chocolat:
      target: Una napolitana de chocolate.
      english: A pain au chocolat.
      responses:
        - target: ¿Se la come ahora?
          meaning: Are you eating it now?
          answers:
            - target: Sí, ahora.
              english: Yes, now.
            - target: No, para llevar.
              english: No, to take away.
        - target: Solo quedan de crema.
          meaning: There are only custard ones left.
    what-filled:
      intent: ask_filling
      target: ¿De qué está relleno?
      english: What’s it filled with?
      responses:
        - target: De nata.
          meaning: Whipped cream.
        - target: De cabello de ángel, un dulce de calabaza.
          meaning: Angel hair, a pumpkin jam.
    half-dozen-fairy-cakes:
      target: Media docena de magdalenas.
      english: Half a dozen fairy cakes.
      responses:
        - target: ¿Normales o de limón?
          meaning: Plain or lemon?
          answers:
            - target: Normales.
              english: Plain.
            - target: De limón.
              english: Lemon.
        - target: Van en bolsas de ocho.
          meaning: They come in bags of eight.
    what-local-sweet:
      target: ¿Cuál es el dulce típico de aquí?
      english: What’s the local sweet?
      responses:
        - target: Estas rosquillas de anís.
          meaning: These aniseed rings.
        - target: Ese de almendra, pruébelo.
          meaning: That almond one, try it.
    big-palmiers:
      target: Una palmera de las grandes.
      english: One of the big palmiers.
      responses:
        - target: ¿Con chocolate o sin?
          meaning: With chocolate or without?
          answers:
            - target: Con chocolate.
              english: With chocolate.
            - target: Sin chocolate.
              english: Without chocolate.
        - target: Cuidado, que se rompe.
          meaning: Careful, it breaks easily.
    croissants-made-butter:
      target: ¿Los cruasanes son de mantequilla?
      english: Are the croissants made with butter?
      responses:
        - target: Los rectos, sí.
          meaning: The straight ones are.
        - target: No, llevan manteca de cerdo.
          meaning: No, they’re made with lard.
    quarter-kilo-tea-biscuits:
      target: Un cuarto de kilo de pastas de té.
      english: A quarter of a kilo of tea biscuits.
      responses:
        - target: ¿Se las pongo variadas?
          meaning: Shall I give you a mixture?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, solo de estas.
              english: No, just these.
        - target: ¿En caja o en bandeja?
          meaning: In a box or on a tray?
          answers:
            - target: En caja.
              english: In a box.
            - target: En bandeja.
              english: On a tray.
    sell-cake-slice:
      target: ¿Venden la tarta por porciones?
      english: Do you sell the cake by the slice?
      responses:
        - target: La de queso, sí.
          meaning: The cheesecake, yes.
        - target: No, pero hay pasteles pequeños.
          meaning: No, but there are small cakes.
    anything-isn-too-sweet:
      target: ¿Hay algo que no sea muy dulce?
      english: Is there anything that isn’t too sweet?
      responses:
        - target: El bizcocho de yogur.
          meaning: The yoghurt sponge.
        - target: Pruebe la torta de aceite.
          meaning: Try the olive oil biscuit.
    cake-contain-nuts:
      dietaryRestriction: tree_nuts
      target: ¿Este pastel lleva frutos secos, aunque sean trazas?
      english: Does this cake contain nuts, even traces?
      responses:
        - target: No lleva frutos secos ni trazas.
          meaning: It contains no nuts, and no traces.
          suitability: unknown
        - target: Lleva almendra molida.
          meaning: It contains ground almonds.
          suitability: unsuitable
        - target: No sé si tiene trazas.
          meaning: I don’t know whether it has traces.
          suitability: unknown
    liqueur:
      target: ¿Lleva licor?
      english: Is there liqueur in it?
      responses:
        - target: Un poco de ron.
          meaning: A little rum.
        - target: No, solo almíbar.
          meaning: No, just syrup.
    order-croissant:
      intent: order_croissant
      target: Un cruasán, por favor.
      english: A croissant, please.
      responses:
        - target: ¿Normal o de chocolate?
          meaning: Plain or chocolate?
          answers:
            - target: Normal.
              english: Plain.
            - target: De chocolate.
              english: Chocolate.
        - target: Ya no me quedan.
          meaning: I have none left.
  Savouries and orders:
    what-pie:
      target: ¿De qué es la empanada?
      english: What’s in the pie?
      responses:
        - target: De atún con tomate.
          meaning: Tuna and tomato.
        - target: Esta de carne y esa de espinacas.
          meaning: This one’s meat and that one’s spinach.
    two-small-pasties:
      target: Dos empanadillas, por favor.
      english: Two small pasties, please.
      responses:
        - target: ¿Fritas o al horno?
          meaning: Fried or baked?
          answers:
            - target: Fritas.
              english: Fried.
            - target: Al horno.
              english: Baked.
        - target: ¿Las dos iguales?
          meaning: Both the same?
          answers:
            - target: Sí, iguales.
              english: Yes, the same.
            - target: No, una de cada.
              english: No, one of each.
    shall-warm:
      speakerRole: staff
      target: ¿Se lo caliento?
      english: Shall I warm it for you?
      responses:
        - target: Sí, un poquito.
          meaning: Yes, just a little.
        - target: No, es para luego.
          meaning: No, it’s for later.
    make-filled-baguettes:
      intent: ask_sandwiches
      target: ¿Preparan bocadillos?
      english: Do you make filled baguettes?
      responses:
        - target: Están hechos, en la vitrina.
          meaning: They’re ready made, in the cabinet.
        - target: No, solo vendemos el pan.
          meaning: No, we only sell the bread.
    order-cake-tomorrow:
      target: Quería encargar una tarta para mañana.
      english: I’d like to order a cake for tomorrow.
      responses:
        - target: ¿Para cuántas personas?
          meaning: For how many people?
          answers:
            - target: Para {people}.
              english: For {people}.
              slots: {people: person_count=6}
            - target: La más pequeña que tenga.
              english: The smallest you have.
        - target: Necesito dos días.
          meaning: I need two days.
    birthday-candles:
      target: ¿Tienen velas de cumpleaños?
      english: Do you have birthday candles?
      responses:
        - target: Sí, ¿qué número?
          meaning: Yes, which number?
          answers:
            - target: El {number}.
              english: Number {number}.
              slots: {number: number=6}
            - target: Mejor velas sueltas.
              english: Plain candles would be better.
        - target: No, pruebe en el bazar.
          meaning: No, try the discount shop.
    need-go-fridge:
      target: ¿Hay que guardarlo en la nevera?
      english: Does it need to go in the fridge?
      responses:
        - target: Sí, que lleva nata.
          meaning: Yes, it has cream in it.
        - target: No, basta un sitio fresco.
          meaning: No, somewhere cool is enough.
    gift-wrap:
      target: ¿Me lo envuelve para regalo?
      english: Could you gift-wrap it?
      responses:
        - target: Le pongo un lazo.
          meaning: I’ll put a ribbon on it.
        - target: Solo tengo esta caja.
          meaning: I only have this box.
    order-cake-slice:
      intent: order_cake_slice
      target: Una porción de esa tarta, por favor.
      english: A slice of that cake, please.
      responses:
        - target: Se la pongo en una cajita.
          meaning: I’ll put it in a little box.
        - target: Esa solo se vende entera.
          meaning: That one is only sold whole.
    ask-heat-up:
      intent: ask_heat_up
      target: ¿Me lo puede calentar?
      english: Could you heat it up?
      responses:
        - target: Sí, es un minuto.
          meaning: Yes, it’ll take a minute.
        - target: No tenemos dónde calentarlo.
          meaning: We have nowhere to heat it.
  Paying:
    anything-else:
      speakerRole: staff
      target: ¿Alguna cosa más?
      english: Anything else?
      responses:
        - target: Eso es todo.
          meaning: That’s everything.
        - target: Sí, una botella de agua.
          meaning: Yes, a bottle of water.
    sold-piece-or-weight:
      answerInput: price
      target: ¿Va por unidad o al peso?
      english: Is it sold by the piece or by weight?
      responses:
        - target: A euro cada uno.
          meaning: A euro each.
        - target: Al peso, ahora se lo miro.
          meaning: By weight, I’ll check it now.
    change:
      speakerRole: staff
      target: ¿No tendrá suelto?
      english: Do you have any change?
      responses:
        - target: Sí, creo que lo tengo justo.
          meaning: Yes, I think I have it exactly.
        - target: Solo tengo este billete.
          meaning: I only have this note.
    put-money-machine:
      target: ¿Meto el dinero en la máquina?
      english: Do I put the money in the machine?
      responses:
        - target: Sí, el cambio sale por abajo.
          meaning: Yes, the change comes out below.
        - target: No funciona, démelo a mí.
          meaning: It isn’t working, give it to me.
    put-separate-bags:
      target: ¿Me lo pone en bolsas separadas?
      english: Could you put it in separate bags?
      responses:
        - target: ¿Lo dulce por un lado?
          meaning: The sweet things on their own?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, cada cosa en una bolsa.
              english: No, each thing in its own bag.
        - target: Se lo envuelvo en papel.
          meaning: I’ll wrap it in paper.
    napkins:
      target: ¿Me da unas servilletas?
      english: Could I have some napkins?
      responses:
        - target: Van dentro de la bolsa.
          meaning: They’re in the bag.
        - target: Coja las que quiera.
          meaning: Take as many as you like.
    finish-order:
      intent: finish_order
      answerInput: price
      target: Eso es todo, gracias.
      english: That’s all, thank you.
      responses:
        - target: Son cuatro con diez.
          meaning: That’s four euros ten.
        - target: ¿Quiere una bolsa?
          meaning: Would you like a bag?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
