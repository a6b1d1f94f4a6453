note: >-
  Greet the staff and wait to be seated. Lunch starts at about two and dinner at about nine;
  “el menú” is the set lunch, while the full menu is “la carta”. The bill comes only when you
  ask, and tipping is modest and optional.
sections:
  Arriving:
    booking:
      speakerRole: staff
      target: ¿Tienen reserva?
      english: Do you have a booking?
      responses:
        - target: Sí, aquí tengo la confirmación.
          meaning: Yes, here’s the confirmation.
        - target: No, ¿les queda alguna mesa?
          meaning: No, do you have a table left?
    how-many:
      speakerRole: staff
      target: ¿Cuántos son?
      english: How many of you are there?
      responses:
        - target: Somos dos.
          meaning: There are two of us.
        - target: Solo yo.
          meaning: Just me.
        - target: Cuatro y un bebé.
          meaning: Four and a baby.
    table-two:
      target: Una mesa para dos, por favor.
      english: A table for two, please.
      responses:
        - target: ¿Dentro o fuera?
          meaning: Inside or outside?
        - target: Hay media hora de espera.
          meaning: There’s a half-hour wait.
    book-tonight:
      target: Quería reservar para esta noche.
      english: I’d like to book for tonight.
      responses:
        - target: ¿A qué hora y para cuántos?
          meaning: What time, and for how many?
        - target: Hoy estamos completos.
          meaning: We’re fully booked today.
    kitchen-open:
      target: ¿Está abierta la cocina?
      english: Is the kitchen open?
      responses:
        - target: Sí, hasta las cuatro.
          meaning: Yes, until four.
        - target: Abre a las ocho y media.
          meaning: It opens at half past eight.
    wait-bar:
      target: ¿Podemos esperar en la barra?
      english: Can we wait at the bar?
      responses:
        - target: Sí, yo les aviso.
          meaning: Yes, I’ll call you.
        - target: No hace falta, ya está la mesa.
          meaning: No need, your table’s ready.
    high-chair:
      target: ¿Tienen una trona?
      english: Do you have a high chair?
      responses:
        - target: Ahora se la traigo.
          meaning: I’ll bring it now.
        - target: No, pero cabe el carrito.
          meaning: No, but there’s room for the pushchair.
  Ordering:
    bring-menu-english:
      target: ¿Nos trae la carta en inglés?
      english: Could you bring the menu in English?
      responses:
        - target: Aquí la tienen.
          meaning: Here you are.
        - target: Escanee el código de la mesa.
          meaning: Scan the QR code on the table.
    what-drink:
      speakerRole: staff
      target: ¿Qué van a beber?
      english: What would you like to drink?
      responses:
        - target: Agua sin gas, por favor.
          meaning: Still water, please.
        - target: Dos copas de tinto.
          meaning: Two glasses of red.
    shall-take-order:
      speakerRole: staff
      target: ¿Les tomo nota?
      english: Shall I take your order?
      responses:
        - target: Sí, ya lo sabemos.
          meaning: Yes, we’ve decided.
        - target: Cinco minutos más, por favor.
          meaning: Five more minutes, please.
    set-lunch:
      target: ¿Hay menú del día?
      english: Is there a set lunch?
      responses:
        - target: Sí, primero, segundo y postre.
          meaning: Yes, starter, main and dessert.
        - target: Solo entre semana.
          meaning: Only on weekdays.
    drink-included-set-lunch:
      target: ¿La bebida entra en el menú?
      english: Is a drink included in the set lunch?
      responses:
        - target: Agua, vino o una caña.
          meaning: Water, wine or a small beer.
        - target: No, se paga aparte.
          meaning: No, it’s charged separately.
    two-starters-instead-main:
      target: ¿Puedo pedir dos primeros?
      english: Can I have two starters instead of a main?
      responses:
        - target: Sí, al mismo precio.
          meaning: Yes, for the same price.
        - target: Mejor pida medio menú.
          meaning: You’d be better off with the one-course menu.
    what-house-speciality:
      target: ¿Cuál es la especialidad de la casa?
      english: What’s the house speciality?
      responses:
        - target: El cordero al horno.
          meaning: The roast lamb.
        - target: Los arroces, sin duda.
          meaning: The rice dishes, no question.
    specials:
      target: ¿Tienen algo fuera de carta?
      english: Are there any specials?
      responses:
        - target: Hoy hay merluza a la plancha.
          meaning: There’s grilled hake today.
        - target: No, solo lo que ve ahí.
          meaning: No, only what you see there.
    how-much-catch-day:
      target: ¿Qué precio tiene el pescado del día?
      english: How much is the catch of the day?
      responses:
        - target: Va al peso, ahora se lo digo.
          meaning: It goes by weight, I’ll find out.
        - target: Veintidós euros la ración.
          meaning: Twenty-two euros a portion.
    soup-start-then-chicken:
      target: De primero, la sopa; de segundo, el pollo.
      english: The soup to start, then the chicken.
      responses:
        - target: ¿Con patatas o con ensalada?
          meaning: With chips or salad?
        - target: El pollo se ha terminado.
          meaning: The chicken has run out.
    share-starters:
      target: Los entrantes, al centro para compartir.
      english: We’ll share the starters.
      responses:
        - target: Les traigo unos platos.
          meaning: I’ll bring you some plates.
        - target: ¿Todo a la vez?
          meaning: All at once?
    enough-two:
      target: ¿Es suficiente para dos?
      english: Is that enough for two?
      responses:
        - target: De sobra.
          meaning: More than enough.
        - target: Yo pediría algo más.
          meaning: I’d order something else too.
    how-meat:
      speakerRole: staff
      target: ¿Cómo quiere la carne?
      english: How would you like your meat?
      responses:
        - target: Poco hecha.
          meaning: Rare.
        - target: Al punto.
          meaning: Medium, still pink.
        - target: Muy hecha.
          meaning: Well done.
    what-come:
      target: ¿Con qué viene?
      english: What does it come with?
      responses:
        - target: Con patatas y pimientos.
          meaning: With chips and peppers.
        - target: Viene solo, sin guarnición.
          meaning: It comes on its own, with no sides.
    very-spicy:
      target: ¿Pica mucho?
      english: Is it very spicy?
      responses:
        - target: No pica nada.
          meaning: It isn’t hot at all.
        - target: Un poquito, por la guindilla.
          meaning: A little, from the chilli.
    anything-children:
      target: ¿Tienen algo para niños?
      english: Do you have anything for children?
      responses:
        - target: Macarrones o filete con patatas.
          meaning: Pasta, or steak and chips.
        - target: Les puedo hacer una tortilla francesa.
          meaning: I can make them a plain omelette.
    jug-tap-water:
      target: Una jarra de agua del grifo, por favor.
      english: A jug of tap water, please.
      responses:
        - target: ¿Con hielo?
          meaning: With ice?
        - target: Sí, aunque aquí sabe fuerte.
          meaning: Yes, though it has a strong taste here.
    what-house-wine:
      target: ¿Qué tal es el vino de la casa?
      english: What’s the house wine like?
      responses:
        - target: Es un tinto joven, muy suave.
          meaning: It’s a young red, very smooth.
        - target: Pruébelo y me dice.
          meaning: Try it and tell me.
  During the meal:
    bring-more-bread:
      target: ¿Nos trae más pan?
      english: Could you bring more bread?
      responses:
        - target: Enseguida.
          meaning: Straight away.
        - target: ¿Uno para cada uno?
          meaning: One roll each?
    don-fork:
      target: Me falta un tenedor.
      english: I don’t have a fork.
      responses:
        - target: Perdone, aquí tiene.
          meaning: Sorry, here you are.
        - target: Los cubiertos están en la cesta.
          meaning: The cutlery is in the basket.
    how-everything:
      speakerRole: staff
      target: ¿Qué tal todo?
      english: How is everything?
      responses:
        - target: Muy rico, gracias.
          meaning: Delicious, thank you.
        - target: Está un poco salado.
          meaning: It’s a little salty.
    dessert-or-coffee:
      speakerRole: staff
      target: ¿Van a tomar postre o café?
      english: Will you have dessert or coffee?
      responses:
        - target: Un flan con dos cucharas.
          meaning: A crème caramel with two spoons.
        - target: Nada más, la cuenta.
          meaning: Nothing else, just the bill.
    which-desserts-home-made:
      target: ¿Qué postres son caseros?
      english: Which desserts are home-made?
      responses:
        - target: El flan y el arroz con leche.
          meaning: The crème caramel and the rice pudding.
        - target: Todos menos el helado.
          meaning: All except the ice cream.
    pack-leftovers-take-away:
      target: ¿Me pone lo que sobra para llevar?
      english: Could you pack the leftovers to take away?
      responses:
        - target: Le traigo un envase.
          meaning: I’ll bring you a container.
        - target: ¿La salsa también?
          meaning: The sauce too?
  Problems:
    isn-what-ordered:
      target: Esto no es lo que he pedido.
      english: This isn’t what I ordered.
      responses:
        - target: Disculpe, ¿qué era lo suyo?
          meaning: Sorry, what was yours?
        - target: Voy a mirar la comanda.
          meaning: I’ll check the order.
    cook-little-longer:
      target: ¿Me lo pueden hacer un poco más?
      english: Could you cook it a little longer?
      responses:
        - target: Sí, le damos otra vuelta.
          meaning: Yes, we’ll put it back on.
        - target: ¿Lo quiere muy hecho?
          meaning: Do you want it well done?
    food-much-longer:
      target: ¿Falta mucho para nuestros platos?
      english: Will our food be much longer?
      responses:
        - target: Ya están saliendo.
          meaning: It’s just coming.
        - target: Voy a preguntar en cocina.
          meaning: I’ll ask in the kitchen.
    food-cold:
      target: El plato está frío.
      english: The food is cold.
      responses:
        - target: Lo siento, le traigo otro.
          meaning: I’m sorry, I’ll bring another.
        - target: Es que se sirve frío.
          meaning: It’s meant to be served cold.
  Paying:
    bill-when-moment:
      target: La cuenta, cuando pueda.
      english: The bill, when you have a moment.
      responses:
        - target: ¿En efectivo o con tarjeta?
          meaning: Cash or card?
        - target: ¿Quieren un chupito? Invita la casa.
          meaning: Would you like a liqueur? It’s on the house.
    split-half:
      target: ¿Podemos pagar a medias?
      english: Can we split it in half?
      responses:
        - target: Sí, la mitad en cada tarjeta.
          meaning: Yes, half on each card.
        - target: Lo siento, un solo pago por mesa.
          meaning: Sorry, only one payment per table.
    bread-charged-separately:
      target: ¿El pan se cobra aparte?
      english: Is bread charged separately?
      responses:
        - target: Sí, un euro por persona.
          meaning: Yes, one euro per person.
        - target: No, va incluido.
          meaning: No, it’s included.
    think-mistake-bill:
      target: Creo que hay un error en la cuenta.
      english: I think there’s a mistake on the bill.
      responses:
        - target: A ver, déjeme mirarlo.
          meaning: Let me have a look.
        - target: Tiene razón, se lo quito.
          meaning: You’re right, I’ll take it off.
    leave-tip-card:
      target: ¿Puedo dejar propina con la tarjeta?
      english: Can I leave a tip by card?
      responses:
        - target: Sí, dígame cuánto pongo.
          meaning: Yes, tell me how much to enter.
        - target: Solo en efectivo, pero no hace falta.
          meaning: Cash only, but there’s no need.
    everything-delicious:
      target: Estaba todo buenísimo.
      english: Everything was delicious.
      responses:
        - target: Me alegro, vuelvan cuando quieran.
          meaning: I’m glad, come back any time.
        - target: Gracias, se lo digo a la cocinera.
          meaning: Thanks, I’ll tell the cook.
