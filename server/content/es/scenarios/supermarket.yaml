note: >-
  Say “Hola” at the till and pack your own shopping; bags cost a few cents. Use the gloves provided for loose fruit, and check whether you
  must weigh it yourself. Many branches close on Sundays, and fresh counters use numbered tickets.
sections:
  Arriving:
    where-baskets:
      target: ¿Dónde están las cestas?
      english: Where are the baskets?
      responses:
        - target: Junto a las cajas.
          meaning: By the tills.
        - target: No quedan, coja un carro.
          meaning: There are none left, take a trolley.
    give-change-trolley:
      target: ¿Me da cambio para el carro?
      english: Could you give me change for the trolley?
      responses:
        - target: Tome, una moneda de un euro.
          meaning: Here, a one-euro coin.
        - target: No hace falta moneda.
          meaning: You don’t need a coin.
    come-rucksack:
      target: ¿Puedo entrar con esta mochila?
      english: Can I come in with this rucksack?
      responses:
        - target: Sí, enséñela al salir.
          meaning: Yes, show it on your way out.
        - target: Déjela en las taquillas.
          meaning: Leave it in the lockers.
    close-lunchtime:
      target: ¿Cierran a mediodía?
      english: Do you close at lunchtime?
      responses:
        - target: No, abrimos todo el día.
          meaning: No, we’re open all day.
        - target: Sí, de dos a cinco.
          meaning: Yes, from two to five.
    open-tomorrow-holiday:
      target: ¿Abren mañana, que es festivo?
      english: Are you open tomorrow, on the holiday?
      responses:
        - target: Solo hasta las tres.
          meaning: Only until three.
        - target: No, cerramos.
          meaning: No, we’re closed.
  Finding things:
    excuse-work-here:
      target: Perdone, ¿trabaja aquí?
      english: Excuse me, do you work here?
      responses:
        - target: Sí, dígame.
          meaning: Yes, how can I help?
          answers:
            - target: Busco {grocery}.
              english: I’m looking for {grocery}.
              slots: {grocery: grocery}
            - target: ¿Cuánto cuesta esto?
              english: How much is this?
        - target: No, pregunte a esa chica.
          meaning: No, ask that young woman.
    fresh-milk:
      target: ¿Tienen leche fresca?
      english: Do you have fresh milk?
      responses:
        - target: En la nevera, con los yogures.
          meaning: In the fridge, with the yoghurts.
        - target: No, solo de larga duración.
          meaning: No, only long-life.
    find-eggs:
      target: No encuentro los huevos.
      english: I can’t find the eggs.
      responses:
        - target: Están al lado de la leche.
          meaning: They’re next to the milk.
        - target: Venga, que le acompaño.
          meaning: Come on, I’ll show you.
    big-containers-water:
      target: ¿Hay garrafas de agua?
      english: Are there big containers of water?
      responses:
        - target: En el último pasillo.
          meaning: In the last aisle.
        - target: Solo quedan botellas.
          meaning: There are only bottles left.
    chilled-drinks:
      target: ¿Tienen bebidas frías?
      english: Do you have chilled drinks?
      responses:
        - target: En la nevera de la entrada.
          meaning: In the fridge at the entrance.
        - target: No, pero vendemos hielo.
          meaning: No, but we sell ice.
    sell-ready-meals:
      target: ¿Venden comida preparada?
      english: Do you sell ready meals?
      responses:
        - target: Hay tortillas y ensaladas.
          meaning: There are omelettes and salads.
        - target: Sí, y tiene un microondas ahí.
          meaning: Yes, and there’s a microwave there.
    more-stockroom:
      target: ¿Les queda más en el almacén?
      english: Do you have more in the stockroom?
      responses:
        - target: Voy a mirar.
          meaning: I’ll go and look.
        - target: Llega mañana.
          meaning: It’s coming in tomorrow.
    ask-find-food:
      intent: ask_find_food
      target: ¿Dónde puedo encontrar {grocery}?
      english: Where can I find {grocery}?
      slots: {grocery: grocery}
      responses:
        - target: En el tercer pasillo.
          meaning: In the third aisle.
        - target: De eso no tenemos.
          meaning: We don’t stock that.
    ask-reach-shelf:
      intent: ask_reach_shelf
      target: ¿Me alcanza eso, por favor?
      english: Could you reach that for me, please?
      responses:
        - target: Claro, tome.
          meaning: Of course, here you are.
        - target: No llego; aviso a un empleado.
          meaning: I can’t reach; I’ll get a member of staff.
  Household and baby:
    ask-baby-products:
      intent: ask_baby_products
      target: ¿Dónde están los pañales y la comida para bebés?
      english: Where are the nappies and baby food?
      responses:
        - target: En el último pasillo, junto a la perfumería.
          meaning: In the last aisle, next to the toiletries.
        - target: Pañales hay ahí, pero potitos no tenemos.
          meaning: There are nappies over there, but we have no baby food.
    looking-nappies-wipes:
      target: Busco pañales y toallitas.
      english: I’m looking for nappies and wipes.
      responses:
        - target: En la sección de bebés.
          meaning: In the baby section.
        - target: ¿De qué talla?
          meaning: What size?
          answers:
            - target: De la talla {number}.
              english: Size {number}.
              slots: {number: nappy_size}
            - target: Para un bebé de {kilos}.
              english: For a baby weighing {kilos}.
              slots: {kilos: baby_weight}
    which-aisle-toilet-paper:
      target: ¿En qué pasillo está el papel higiénico?
      english: Which aisle is the toilet paper in?
      responses:
        - target: En el cinco, con los productos de limpieza.
          meaning: Five, with the cleaning things.
        - target: En la planta de abajo.
          meaning: On the floor below.
    sell-batteries:
      target: ¿Venden pilas?
      english: Do you sell batteries?
      responses:
        - target: Pídalas en caja.
          meaning: Ask for them at the till.
        - target: No, en la ferretería.
          meaning: No, try the hardware shop.
    ask-batteries:
      intent: ask_batteries
      target: ¿Tienen pilas como esta?
      english: Do you have batteries like this one?
      responses:
        - target: Sí, están junto a la caja.
          meaning: Yes, they’re by the till.
        - target: No, pruebe en una ferretería.
          meaning: No, try a hardware shop.
  Choosing:
    which-oil-best-salad:
      target: ¿Qué aceite es mejor para ensalada?
      english: Which oil is best for salad?
      responses:
        - target: El virgen extra.
          meaning: Extra virgin.
        - target: Este, que es más suave.
          meaning: This one, it’s milder.
    coffee-plain-roast-or:
      target: ¿Este café es natural o torrefacto?
      english: Is this coffee plain roast or sugar-roasted?
      responses:
        - target: Es natural.
          meaning: It’s plain roast.
        - target: Es mezcla de los dos.
          meaning: It’s a blend of both.
    detergent-or-fabric-softener:
      target: ¿Esto es detergente o suavizante?
      english: Is this detergent or fabric softener?
      responses:
        - target: Detergente para lavadora.
          meaning: Washing machine detergent.
        - target: Ni uno ni otro, eso es lejía.
          meaning: Neither, that’s bleach.
    take-just:
      target: ¿Puedo coger solo una lata?
      english: Can I take just one can?
      responses:
        - target: Sí, se venden sueltas.
          meaning: Yes, they’re sold singly.
        - target: No, va el paquete entero.
          meaning: No, it’s the whole pack.
    when-use-date:
      intent: ask_use_by_date
      target: ¿Cuándo caduca?
      english: When is the use-by date?
      responses:
        - target: El día quince.
          meaning: On the fifteenth.
        - target: Hoy, por eso está rebajado.
          meaning: Today, that’s why it’s reduced.
    how-offer-work:
      target: ¿Cómo funciona esta oferta?
      english: How does this offer work?
      responses:
        - target: La segunda unidad, a mitad de precio.
          meaning: The second one is half price.
        - target: Es solo para socios.
          meaning: It’s for members only.
    ask-water-still:
      intent: ask_water_still
      target: ¿Esta agua es con gas o sin gas?
      english: Is this water still or sparkling?
      responses:
        - target: Sin gas.
          meaning: Still.
        - target: Con gas; la otra está abajo.
          meaning: Sparkling; the other kind is below.
  Fresh counters:
    weigh-fruit:
      intent: ask_weigh_produce
      target: ¿Tengo que pesar la fruta?
      english: Do I have to weigh the fruit?
      responses:
        - target: Sí, marque el número en la báscula.
          meaning: Yes, enter the number on the scales.
        - target: No, se pesa en caja.
          meaning: No, it’s weighed at the till.
    where-gloves-bags:
      target: ¿Dónde hay guantes y bolsas?
      english: Where are the gloves and bags?
      responses:
        - target: Al lado de la báscula.
          meaning: Next to the scales.
        - target: Ahora pongo más.
          meaning: I’ll put more out now.
    what-number:
      answerInput: number
      target: ¿Por qué número van?
      english: What number are you on?
      responses:
        - target: Por el cuarenta.
          meaning: Forty.
        - target: No hay nadie, dígame.
          meaning: There’s nobody waiting, go ahead.
    two-hundred-grams-cooked:
      intent: order_deli_weight
      target: '{weight} de {deli}.'
      english: '{weight} of {deli}.'
      slots: {weight: weight=200, deli: deli_food}
      responses:
        - target: ¿Algo más?
          meaning: Anything else?
          answers:
            - target: Nada más, gracias.
              english: Nothing else, thank you.
            - target: Sí, un poco de eso.
              english: Yes, a little of that.
        - target: ¿De lo que está de oferta?
          meaning: The kind that’s on offer?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, de eso de ahí.
              english: No, that one there.
    little-over-shall-leave:
      speakerRole: staff
      target: Se pasa un poco, ¿se lo dejo?
      english: It’s a little over. Shall I leave it?
      responses:
        - target: Sí, está bien así.
          meaning: Yes, that’s fine.
        - target: Quite un poco, por favor.
          meaning: Take a little off, please.
    two-chicken-breasts-sliced:
      target: Dos pechugas de pollo en filetes.
      english: Two chicken breasts, sliced.
      responses:
        - target: ¿Finos, para la plancha?
          meaning: Thin, for the griddle?
          answers:
            - target: Sí, finos.
              english: Yes, thin.
            - target: No, más gruesos.
              english: No, thicker.
        - target: Solo las tengo en bandeja.
          meaning: I only have them pre-packed.
  At the till:
    till-open:
      intent: ask_till_open
      target: ¿Está abierta esta caja?
      english: Is this till open?
      responses:
        - target: Sí, vaya poniendo las cosas.
          meaning: Yes, start unloading.
        - target: No, pase por la dos.
          meaning: No, go to number two.
    bag:
      speakerRole: staff
      target: ¿Quiere bolsa?
      english: Would you like a bag?
      responses:
        - target: Sí, una grande.
          meaning: Yes, a large one.
        - target: No, ya llevo una.
          meaning: No, I already have one.
    loyalty-card:
      speakerRole: staff
      target: ¿Tiene tarjeta de cliente?
      english: Do you have a loyalty card?
      responses:
        - target: No, estoy de paso.
          meaning: No, I’m just visiting.
        - target: Sí, en la aplicación.
          meaning: Yes, on the app.
    car-car-park:
      speakerRole: staff
      target: ¿Tiene el coche en el aparcamiento?
      english: Is your car in the car park?
      responses:
        - target: Sí, aquí está el tique.
          meaning: Yes, here’s the ticket.
        - target: No, vengo andando.
          meaning: No, I walked.
    hasn-been-weighed:
      speakerRole: staff
      target: Esto viene sin pesar.
      english: This hasn’t been weighed.
      responses:
        - target: Perdón, voy a pesarlo.
          meaning: Sorry, I’ll go and weigh it.
        - target: Entonces lo dejo.
          meaning: I’ll leave it, then.
    shall-charge-euros-or:
      speakerRole: staff
      target: ¿Le cobro en euros o en libras?
      english: Shall I charge you in euros or pounds?
      responses:
        - target: En euros, por favor.
          meaning: In euros, please.
        - target: Mejor pago en efectivo.
          meaning: I’d rather pay cash.
    want-card-receipt:
      speakerRole: staff
      target: ¿Quiere copia?
      english: Do you want the card receipt?
      responses:
        - target: Sí, démela.
          meaning: Yes, I’ll take it.
        - target: No hace falta.
          meaning: There’s no need.
    buy-alcohol-time:
      target: ¿Puedo comprar alcohol a esta hora?
      english: Can I buy alcohol at this time?
      responses:
        - target: Sí, hasta las diez.
          meaning: Yes, until ten.
        - target: No, ya no se puede vender.
          meaning: No, we can’t sell it now.
    take-hundred-euro-notes:
      target: ¿Aceptan billetes de cien?
      english: Do you take hundred-euro notes?
      responses:
        - target: Sí, tengo que comprobarlo.
          meaning: Yes, I need to check it.
        - target: No, como mucho de cincuenta.
          meaning: No, fifties at most.
    only-go-first:
      target: Solo llevo esto, ¿me deja pasar?
      english: I only have this. May I go first?
      responses:
        - target: Claro, pase delante.
          meaning: Of course, go ahead.
        - target: Hay una caja rápida allí.
          meaning: There’s an express till over there.
    ask-carrier-bag:
      intent: ask_carrier_bag
      target: Una bolsa, por favor.
      english: A bag, please.
      responses:
        - target: Son quince céntimos.
          meaning: That’s fifteen cents.
        - target: ¿De papel o de plástico?
          meaning: Paper or plastic?
          answers:
            - target: De papel.
              english: Paper.
            - target: De plástico.
              english: Plastic.
    decline-carrier-bag:
      intent: decline_carrier_bag
      target: No necesito bolsa.
      english: I don’t need a bag.
      responses:
        - target: Muy bien.
          meaning: All right.
        - target: ¿Efectivo o tarjeta?
          meaning: Cash or card?
          answers:
            - target: Con tarjeta.
              english: By card.
            - target: En efectivo.
              english: In cash.
  Problems:
    shelf-showed-different-price:
      intent: report_wrong_price
      target: En el estante ponía otro precio.
      english: The shelf showed a different price.
      responses:
        - target: Ahora lo comprueban.
          meaning: They’ll check it now.
        - target: Esa oferta terminó ayer.
          meaning: That offer ended yesterday.
    charged-twice:
      target: Me lo ha cobrado dos veces.
      english: You’ve charged me twice for this.
      responses:
        - target: Es verdad, le devuelvo el dinero.
          meaning: So I have, I’ll refund you.
        - target: No, esa línea está anulada.
          meaning: No, that line was cancelled.
    return-gone-off:
      target: Quería devolver esto, está malo.
      english: I’d like to return this, it’s gone off.
      responses:
        - target: ¿Trae el tique?
          meaning: Do you have the receipt?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, lo he perdido.
              english: No, I’ve lost it.
        - target: Coja otro, sin problema.
          meaning: Take another, no problem.
    self-checkout-frozen:
      target: La caja automática se ha bloqueado.
      english: The self-checkout has frozen.
      responses:
        - target: Espere, que paso mi tarjeta.
          meaning: Wait, I’ll swipe my card.
        - target: Quite la bolsa un momento.
          meaning: Lift the bag off for a moment.
    ask-self-checkout-help:
      intent: ask_self_checkout_help
      target: ¿Me ayuda con la caja automática?
      english: Could you help me with the self-checkout?
      responses:
        - target: Sí, pase el código por aquí.
          meaning: Yes, scan the barcode here.
        - target: Un momento, ahora voy.
          meaning: One moment, I’m coming.
