note: >-
  Say “Hola” as you go in. Small shops often close from about two until five, and on Sundays. Sizes are continental, and a shop need not
  take back something that is not faulty, so ask before you pay. If you live outside the EU, ask for a tax-free form and show your passport.
sections:
  Looking:
    can-i-help:
      speakerRole: staff
      target: ¿Le ayudo en algo?
      english: Can I help you with anything?
      responses:
        - target: Sí, busco {clothing}.
          meaning: Yes, I’m looking for {clothing}.
          slots: {clothing: clothing}
        - target: De momento no, gracias.
          meaning: Not for now, thanks.
    say-just-looking:
      intent: say_just_looking
      target: Solo estoy echando un vistazo, gracias.
      english: I’m just looking, thanks.
      responses:
        - target: Muy bien, estoy por aquí.
          meaning: Fine, I’ll be around.
        - target: Lo rebajado está al fondo.
          meaning: The sale items are at the back.
    ask-for-clothing:
      intent: ask_for_clothing
      target: Estoy buscando {clothing}.
      english: I’m looking for {clothing}.
      slots: {clothing: clothing}
      responses:
        - target: ¿Es para usted?
          meaning: Is it for you?
          answers:
            - target: Sí, es para mí.
              english: Yes, it’s for me.
            - target: No, es para regalar.
              english: No, it’s a present.
        - target: De eso no tenemos.
          meaning: We don’t stock that.
    ask-souvenir:
      intent: ask_souvenir
      target: Busco un regalo típico de aquí.
      english: I’m looking for a local gift.
      responses:
        - target: Esta cerámica se hace en la zona.
          meaning: This pottery is made locally.
        - target: ¿Cuánto quiere gastar?
          meaning: How much do you want to spend?
          answers:
            - target: Hasta {amount}.
              english: Up to {amount}.
              slots: {amount: euro_amount}
            - target: No lo sé.
              english: I don’t know.
    ask-made-in-spain:
      target: ¿Está fabricado en España?
      english: Is it made in Spain?
      responses:
        - target: Sí, lo pone en la etiqueta.
          meaning: Yes, it says so on the label.
        - target: No, es importado.
          meaning: No, it’s imported.
    ask-cheaper-item:
      intent: ask_cheaper_item
      target: ¿Tiene algo más barato?
      english: Do you have anything cheaper?
      responses:
        - target: Este está de oferta.
          meaning: This one is on offer.
        - target: Es lo más económico que tengo.
          meaning: It’s the cheapest I have.
    ask-where-to-buy:
      intent: ask_where_to_buy
      target: ¿Dónde puedo comprar {product}?
      english: Where can I buy {product}?
      slots: {product: needed_item}
      responses:
        - target: Pruebe en la tienda de la esquina.
          meaning: Try the shop on the corner.
        - target: En el centro comercial, seguro.
          meaning: At the shopping centre, for sure.
  Trying on:
    what-size:
      speakerRole: staff
      target: ¿Qué talla usa?
      english: What size do you take?
      responses:
        - target: '{size}.'
          meaning: '{size}.'
          slots: {size: clothing_size}
        - target: No sé cuál es mi talla aquí.
          meaning: I don’t know my size here.
    ask-clothing-size:
      intent: ask_clothing_size
      target: ¿Lo tiene en {size}?
      english: Do you have this in {size}?
      slots: {size: clothing_size}
      responses:
        - target: Voy a mirar en el almacén.
          meaning: I’ll look in the stockroom.
        - target: Solo queda lo que ve.
          meaning: There’s only what you see.
    ask-shoe-size:
      intent: ask_shoe_size
      target: ¿Tiene estos zapatos en el {shoe}?
      english: Do you have these shoes in size {shoe}?
      slots: {shoe: shoe_size}
      responses:
        - target: Sí, ahora se los saco.
          meaning: Yes, I’ll get them for you.
        - target: Ese número está agotado.
          meaning: That size is sold out.
    ask-other-colour:
      intent: ask_other_colour
      target: ¿Lo tiene en {colour}?
      english: Do you have this in {colour}?
      slots: {colour: colour}
      responses:
        - target: Sí, aquí está.
          meaning: Yes, here it is.
        - target: No, solo viene en este color.
          meaning: No, it only comes in this colour.
    ask-try-on:
      intent: ask_try_on
      target: ¿Me lo puedo probar?
      english: Can I try it on?
      responses:
        - target: Sí, los probadores están al fondo.
          meaning: Yes, the fitting rooms are at the back.
        - target: ¿Cuántas prendas lleva?
          meaning: How many items do you have?
          answers:
            - target: Solo esta.
              english: Just this one.
            - target: Llevo {group}.
              english: I have {group}.
              slots: {group: item_count}
    how-does-it-fit:
      speakerRole: staff
      target: ¿Qué tal le queda?
      english: How does it fit?
      responses:
        - target: Me queda bien.
          meaning: It fits well.
        - target: Me aprieta un poco.
          meaning: It’s a bit tight.
        - target: Me queda grande.
          meaning: It’s too big.
    ask-bigger-size:
      intent: ask_bigger_size
      target: ¿Tiene una talla más?
      english: Do you have a bigger size?
      responses:
        - target: Sí, se la traigo.
          meaning: Yes, I’ll bring it.
        - target: Esa es la más grande.
          meaning: That’s the biggest.
    ask-smaller-size:
      intent: ask_smaller_size
      target: ¿Tiene una talla menos?
      english: Do you have a smaller size?
      responses:
        - target: Sí, pruébese esta.
          meaning: Yes, try this one.
        - target: En ese modelo, no.
          meaning: Not in that style.
  Paying:
    buy-item:
      intent: buy_item
      target: Me lo llevo.
      english: I’ll take it.
      responses:
        - target: Le cobro en caja.
          meaning: I’ll take payment at the till.
        - target: ¿Cómo va a pagar?
          meaning: How will you pay?
          answers:
            - target: Con tarjeta.
              english: By card.
            - target: En efectivo.
              english: In cash.
    ask-gift-wrap:
      intent: ask_gift_wrap
      target: ¿Me lo puede envolver para regalo?
      english: Could you gift-wrap it?
      responses:
        - target: Claro, y le quito el precio.
          meaning: Of course, and I’ll take the price off.
        - target: Le doy una bolsa de regalo.
          meaning: I’ll give you a gift bag.
    ask-tax-refund:
      intent: ask_tax_refund
      target: ¿Me hace el formulario para la devolución del IVA?
      english: Could I have a tax refund form?
      responses:
        - target: Sí, necesito su pasaporte.
          meaning: Yes, I need your passport.
        - target: Aquí no lo tramitamos.
          meaning: We don’t handle that here.
    return-item:
      intent: return_item
      target: Quería devolver esto.
      english: I’d like to return this.
      responses:
        - target: ¿Tiene el tique?
          meaning: Do you have the receipt?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, no lo tengo.
              english: No, I don’t have it.
        - target: No devolvemos el dinero; le hago un vale.
          meaning: We don’t give refunds; I’ll give you a credit note.
    exchange-item:
      intent: exchange_item
      target: ¿Puedo cambiarlo?
      english: Can I exchange this?
      responses:
        - target: Sí, con el tique y la etiqueta.
          meaning: Yes, with the receipt and the tag.
        - target: Lo rebajado no se cambia.
          meaning: Sale items can’t be exchanged.
  Services:
    ask-haircut:
      intent: ask_haircut
      target: Quería cortarme el pelo.
      english: I’d like a haircut.
      responses:
        - target: Son dieciocho euros; siéntese.
          meaning: It’s eighteen euros; take a seat.
        - target: ¿Tiene cita?
          meaning: Do you have an appointment?
          answers:
            - target: Sí, a nombre de {surname}.
              english: Yes, in the name of {surname}.
              slots: {surname: surname}
            - target: No, ¿tiene hueco hoy?
              english: No, do you have a slot today?
    ask-repair-item:
      intent: ask_repair_item
      target: ¿Me pueden arreglar {repair}?
      english: Can you repair {repair}?
      slots: {repair: repair_item}
      responses:
        - target: Sí, vuelva mañana.
          meaning: Yes, come back tomorrow.
        - target: Lo siento, esto no tiene arreglo.
          meaning: Sorry, this can’t be repaired.
