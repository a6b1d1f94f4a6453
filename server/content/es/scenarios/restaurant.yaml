note: >-
  Greet the staff and wait to be seated. Lunch starts at about two and dinner at about nine; “el menú” is the set lunch, while the full menu
  is “la carta”. The bill comes only when you ask, and tipping is modest and optional.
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
        - target: Somos {group}.
          meaning: There are {group} of us.
          slots: {group: group_size}
        - target: Solo yo.
          meaning: Just me.
        - target: Cuatro y un bebé.
          meaning: Four and a baby.
    table-two:
      intent: ask_table
      target: Una mesa para {party}, por favor.
      english: A table for {party}, please.
      slots: {party: party_size}
      responses:
        - target: ¿Dentro o fuera?
          meaning: Inside or outside?
          answers:
            - target: Dentro.
              english: Inside.
            - target: Fuera.
              english: Outside.
            - target: Me da igual.
              english: I don’t mind.
        - target: Hay media hora de espera.
          meaning: There’s a half-hour wait.
    book-tonight:
      target: Quería reservar para esta noche.
      english: I’d like to book for tonight.
      responses:
        - target: ¿A qué hora y para cuántos?
          meaning: What time, and for how many?
          answers:
            - target: Para {party}, {time}.
              english: For {party}, {time}.
              slots: {party: party_size, time: at_time=21:00}
            - target: ¿A qué hora tienen sitio?
              english: What time do you have room?
        - target: Hoy estamos completos.
          meaning: We’re fully booked today.
    kitchen-open:
      intent: ask_kitchen_open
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
      intent: ask_high_chair
      target: ¿Tienen una trona?
      english: Do you have a high chair?
      responses:
        - target: Ahora se la traigo.
          meaning: I’ll bring it now.
        - target: No, pero cabe el carrito.
          meaning: No, but there’s room for the pushchair.
    book-table:
      intent: book_table
      target: Quería reservar una mesa para {party} {day} {time}.
      english: I’d like to book a table for {party} {day} {time}.
      slots: {party: party_size, day: on_day, time: at_time=21:00}
      responses:
        - target: Muy bien, ¿a qué nombre?
          meaning: Very good. In what name?
          answers:
            - target: A nombre de {surname}.
              english: In the name of {surname}.
              slots: {surname: surname}
            - target: Se lo escribo.
              english: I’ll write it down for you.
        - target: A esa hora no nos queda nada.
          meaning: We have nothing left at that time.
    state-table-booking:
      intent: state_table_booking
      target: Tengo una mesa reservada a nombre de {surname}.
      english: I’ve booked a table in the name of {surname}.
      slots: {surname: surname}
      responses:
        - target: Sí, pasen por aquí.
          meaning: Yes, come this way.
        - target: No la veo, ¿para qué hora era?
          meaning: I can’t see it. What time was it for?
          answers:
            - target: Era {time}.
              english: It was {time}.
              slots: {time: at_time=21:00}
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
    ask-sit-outside:
      intent: ask_sit_outside
      target: ¿Podemos sentarnos fuera?
      english: Can we sit outside?
      responses:
        - target: Sí, elijan mesa.
          meaning: Yes, choose a table.
        - target: La terraza está llena.
          meaning: The terrace is full.
    ask-wheelchair-table:
      intent: ask_wheelchair_table
      target: ¿Tienen una mesa donde quepa una silla de ruedas?
      english: Do you have a table with room for a wheelchair?
      responses:
        - target: Sí, retiro esta silla.
          meaning: Yes, I’ll move this chair away.
        - target: Solo en la terraza; dentro hay escalones.
          meaning: Only on the terrace; there are steps inside.
    state-dining-alone:
      intent: state_dining_alone
      target: Vengo solo.
      feminineForm: Vengo sola.
      english: It’s just me.
      responses:
        - target: Puede sentarse en esta mesa.
          meaning: You can sit at this table.
        - target: ¿Le importa comer en la barra?
          meaning: Do you mind eating at the bar?
          answers:
            - target: En la barra está bien.
              english: The bar is fine.
            - target: Prefiero una mesa.
              english: I’d prefer a table.
  The menu:
    ask-menu:
      intent: ask_menu
      target: La carta, por favor.
      english: The menu, please.
      responses:
        - target: Ahora mismo se la traigo.
          meaning: I’ll bring it right away.
        - target: Está en la pizarra.
          meaning: It’s on the board.
    bring-menu-english:
      intent: ask_english_menu
      target: ¿Nos trae la carta en inglés?
      english: Could you bring the menu in English?
      responses:
        - target: Aquí la tienen.
          meaning: Here you are.
        - target: Escanee el código de la mesa.
          meaning: Scan the QR code on the table.
    set-lunch:
      intent: ask_set_menu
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
    ask-recommendation:
      intent: ask_recommendation
      target: ¿Qué me recomienda?
      english: What do you recommend?
      responses:
        - target: Hoy el pescado está muy bueno.
          meaning: The fish is very good today.
        - target: ¿Prefiere carne o pescado?
          meaning: Do you prefer meat or fish?
          answers:
            - target: Carne.
              english: Meat.
            - target: Pescado.
              english: Fish.
            - target: Algo de verdura.
              english: Some vegetables.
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
      answerInput: price
      target: ¿Qué precio tiene el pescado del día?
      english: How much is the catch of the day?
      responses:
        - target: Va al peso, ahora se lo digo.
          meaning: It goes by weight, I’ll find out.
        - target: Veintidós euros la ración.
          meaning: Twenty-two euros a portion.
    enough-two:
      target: ¿Es suficiente para dos?
      english: Is that enough for two?
      responses:
        - target: De sobra.
          meaning: More than enough.
        - target: Yo pediría algo más.
          meaning: I’d order something else too.
    what-come:
      target: ¿Con qué viene?
      english: What does it come with?
      responses:
        - target: Con patatas y pimientos.
          meaning: With chips and peppers.
        - target: Viene solo, sin guarnición.
          meaning: It comes on its own, with no sides.
    very-spicy:
      intent: ask_dish_spicy
      target: ¿Pica mucho?
      english: Is it very spicy?
      responses:
        - target: No pica nada.
          meaning: It isn’t hot at all.
        - target: Un poquito, por la guindilla.
          meaning: A little, from the chilli.
  Ordering:
    shall-take-order:
      speakerRole: staff
      target: ¿Les tomo nota?
      english: Shall I take your order?
      responses:
        - target: Sí, ya lo sabemos.
          meaning: Yes, we’ve decided.
        - target: Cinco minutos más, por favor.
          meaning: Five more minutes, please.
    soup-start-then-chicken:
      target: De primero, la sopa; de segundo, el pollo.
      english: The soup to start, then the chicken.
      responses:
        - target: ¿Con patatas o con ensalada?
          meaning: With chips or salad?
          answers:
            - target: Con patatas.
              english: With chips.
            - target: Con ensalada.
              english: With salad.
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
          answers:
            - target: Sí, todo junto.
              english: Yes, all together.
            - target: No, según vaya saliendo.
              english: No, as it’s ready.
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
    anything-children:
      target: ¿Tienen algo para niños?
      english: Do you have anything for children?
      responses:
        - target: Macarrones o filete con patatas.
          meaning: Pasta, or steak and chips.
        - target: Les puedo hacer una tortilla francesa.
          meaning: I can make them a plain omelette.
    order-dish:
      intent: order_dish
      target: Para mí, {dish}, por favor.
      english: '{dish} for me, please.'
      slots: {dish: dish}
      responses:
        - target: Muy bien, ¿algo más?
          meaning: Very good. Anything else?
          answers:
            - target: Nada más, gracias.
              english: Nothing else, thank you.
            - target: Sí, una cosa más.
              english: Yes, one more thing.
        - target: Lo siento, hoy no tenemos.
          meaning: Sorry, we don’t have any today.
    order-without-food:
      intent: order_without_food
      target: Sin {food}, por favor.
      english: Without {food}, please.
      slots: {food: omitted_food}
      responses:
        - target: Ahora aviso en cocina.
          meaning: I’ll tell the kitchen.
        - target: Ya viene preparado, no se puede quitar.
          meaning: It’s already made, so it can’t be left out.
    order-meat-well-done:
      intent: order_meat_well_done
      target: La carne muy hecha, por favor.
      english: The meat well done, please.
      responses:
        - target: Muy hecha, anotado.
          meaning: Well done, noted.
        - target: Tardará un poco más.
          meaning: It will take a little longer.
    order-meat-medium-rare:
      intent: order_meat_medium_rare
      target: La carne al punto menos, por favor.
      english: The meat medium rare, please.
      responses:
        - target: Roja por dentro, de acuerdo.
          meaning: Red in the middle, all right.
        - target: Esa carne solo la servimos bien hecha.
          meaning: We only serve that meat well cooked.
    order-to-share:
      intent: order_to_share
      target: Esto es para compartir.
      english: This is to share.
      responses:
        - target: Lo pongo en el centro.
          meaning: I’ll put it in the middle.
        - target: Se lo saco ya repartido.
          meaning: I’ll bring it already divided.
    ask-plain-child-dish:
      intent: ask_plain_child_dish
      target: ¿Pueden hacer algo sencillo para el niño?
      english: Could you make something plain for my child?
      responses:
        - target: Pasta sola o pollo a la plancha.
          meaning: Plain pasta or griddled chicken.
        - target: Solo tenemos lo de la carta.
          meaning: We only have what’s on the menu.
    ask-more-time-to-order:
      intent: ask_more_time_to_order
      target: Necesitamos unos minutos más.
      english: We need a few more minutes.
      responses:
        - target: Claro, sin prisa.
          meaning: Of course, take your time.
        - target: ¿Les traigo agua mientras tanto?
          meaning: Shall I bring you some water in the meantime?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
  Special requests:
    ask-sauce-on-side:
      intent: ask_sauce_on_side
      target: ¿Me puede poner la salsa aparte?
      english: Could I have the sauce on the side?
      responses:
        - target: Claro, se la pongo aparte.
          meaning: Of course, I’ll serve it separately.
        - target: Lo siento, ya va cocinado en la salsa.
          meaning: Sorry, it’s already cooked in the sauce.
    ask-little-salt:
      intent: ask_little_salt
      target: Con muy poca sal, por favor.
      english: With very little salt, please.
      responses:
        - target: Vale, lo digo en cocina.
          meaning: All right, I’ll tell the kitchen.
        - target: Este plato ya lleva sal, mejor algo a la plancha.
          meaning: This dish is already salted; something grilled would be better.
    order-plain-pasta:
      intent: order_plain_pasta
      target: Pasta sola o arroz blanco, sin salsa, por favor.
      english: Plain pasta or rice, with no sauce, please.
      responses:
        - target: ¿Con un poco de aceite?
          meaning: With a little oil?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
        - target: Pasta no tenemos, pero hay arroz blanco.
          meaning: We have no pasta, but there’s plain rice.
    ask-salad-instead:
      intent: ask_salad_instead
      target: ¿Me puede cambiar la guarnición por ensalada?
      english: Could I have salad instead of the side dish?
      responses:
        - target: Sí, cuesta lo mismo.
          meaning: Yes, it costs the same.
        - target: Sí, pero con suplemento.
          meaning: Yes, but there’s an extra charge.
    ask-contains-sugar:
      intent: ask_contains_sugar
      target: ¿Esto lleva azúcar?
      english: Is there sugar in this?
      responses:
        - target: Sí, lleva azúcar.
          meaning: Yes, there’s sugar in it.
        - target: No, no le ponemos azúcar.
          meaning: No, we don’t add any sugar.
        - target: Lo pregunto en cocina.
          meaning: I’ll ask in the kitchen.
  Drinks:
    what-drink:
      speakerRole: staff
      target: ¿Qué van a beber?
      english: What would you like to drink?
      responses:
        - target: Agua sin gas, por favor.
          meaning: Still water, please.
        - target: Dos copas de tinto.
          meaning: Two glasses of red.
    jug-tap-water:
      intent: ask_tap_water
      target: Una jarra de agua del grifo, por favor.
      english: A jug of tap water, please.
      responses:
        - target: ¿Con hielo?
          meaning: With ice?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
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
    order-bottled-water:
      intent: order_bottled_water
      target: Una botella de agua sin gas, por favor.
      english: A bottle of still water, please.
      responses:
        - target: ¿Grande o pequeña?
          meaning: Large or small?
          answers:
            - target: Grande.
              english: Large.
            - target: Pequeña.
              english: Small.
        - target: Ahora se la traigo.
          meaning: I’ll bring it now.
  During the meal:
    bring-more-bread:
      intent: ask_more_bread
      target: ¿Nos trae más pan?
      english: Could you bring more bread?
      responses:
        - target: Enseguida.
          meaning: Straight away.
        - target: ¿Uno para cada uno?
          meaning: One roll each?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: Con uno basta.
              english: One is enough.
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
      intent: ask_pack_leftovers
      target: ¿Me pone lo que sobra para llevar?
      english: Could you pack the leftovers to take away?
      responses:
        - target: Le traigo un envase.
          meaning: I’ll bring you a container.
        - target: ¿La salsa también?
          meaning: The sauce too?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
    ask-cutlery:
      intent: ask_cutlery
      target: ¿Me trae un cuchillo y un tenedor?
      english: Could I have a knife and fork?
      responses:
        - target: Sí, enseguida.
          meaning: Yes, right away.
        - target: Los tiene dentro de la servilleta.
          meaning: They’re inside your napkin.
    ask-move-chair:
      intent: ask_move_chair
      target: ¿Puede quitar esta silla, por favor?
      english: Could you take this chair away, please?
      responses:
        - target: Claro, ahora mismo la quito.
          meaning: Of course, I’ll take it away now.
        - target: Les doy una mesa con más espacio.
          meaning: I’ll give you a table with more room.
    ask-dog-water:
      intent: ask_dog_water
      target: ¿Me pone un poco de agua para el perro?
      english: Could I have some water for my dog?
      responses:
        - target: Claro, ahora le traigo un cuenco.
          meaning: Of course, I’ll bring a bowl.
        - target: Sí, hay un cuenco en la entrada.
          meaning: Yes, there’s a bowl at the entrance.
    apologise-for-mess:
      intent: apologise_for_mess
      target: Perdone el desorden.
      english: Sorry about the mess.
      responses:
        - target: No se preocupe, no pasa nada.
          meaning: Don’t worry, it’s no problem.
        - target: Déjelo, ya lo limpio yo.
          meaning: Leave it; I’ll clean it up.
  Problems:
    isn-what-ordered:
      intent: report_wrong_order
      target: Esto no es lo que he pedido.
      english: This isn’t what I ordered.
      responses:
        - target: Disculpe, ¿qué era lo suyo?
          meaning: Sorry, what was yours?
          answers:
            - target: 'He pedido esto: {dish}.'
              english: 'I ordered this: {dish}.'
              slots: {dish: dish}
            - target: Se lo señalo en la carta.
              english: I’ll point to it on the menu.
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
          answers:
            - target: Sí, muy hecho.
              english: Yes, well done.
            - target: No, solo un poco más.
              english: No, just a little more.
    food-much-longer:
      intent: report_food_waiting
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
    report-undercooked:
      intent: report_undercooked
      target: Esto está crudo por dentro.
      english: This isn’t cooked through.
      responses:
        - target: Disculpe, lo llevo a la cocina.
          meaning: Sorry, I’ll take it to the kitchen.
        - target: Se sirve así, pero se lo hacemos más.
          meaning: It’s served like that, but we’ll cook it more.
  Paying:
    bill-when-moment:
      intent: ask_bill
      target: La cuenta, cuando pueda.
      english: The bill, when you have a moment.
      responses:
        - target: ¿En efectivo o con tarjeta?
          meaning: Cash or card?
          answers:
            - target: Con tarjeta.
              english: By card.
            - target: En efectivo.
              english: In cash.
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
      intent: report_bill_error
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
      intent: praise_food
      target: Estaba todo buenísimo.
      english: Everything was delicious.
      responses:
        - target: Me alegro, vuelvan cuando quieran.
          meaning: I’m glad, come back any time.
        - target: Gracias, se lo digo a la cocinera.
          meaning: Thanks, I’ll tell the cook.
    ask-split-bill:
      intent: ask_split_bill
      target: ¿Podemos pagar por separado?
      english: Can we pay separately?
      responses:
        - target: Sí, díganme qué paga cada uno.
          meaning: Yes, tell me what each of you is paying for.
        - target: Solo puedo dividir a partes iguales.
          meaning: I can only split it equally.
    ask-service-included:
      intent: ask_service_included
      target: ¿Está incluido el servicio?
      english: Is service included?
      responses:
        - target: Sí, va todo incluido.
          meaning: Yes, everything is included.
        - target: Sí, la propina es voluntaria.
          meaning: Yes, tipping is up to you.
