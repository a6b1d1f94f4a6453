note: >-
  Banks generally open on weekday mornings only, and many serve only their own customers at the counter. A cash machine shows its fee before
  you confirm; choose to be charged in euros. Stamps are sold at Correos and at tobacconists (“estancos”), and Correos postboxes are yellow.
sections:
  Cash:
    ask-cash-machine:
      intent: ask_cash_machine
      target: ¿Dónde hay un cajero cerca?
      english: Where’s there a cash machine nearby?
      responses:
        - target: En la esquina, junto a la farmacia.
          meaning: On the corner, next to the pharmacy.
        - target: En este pueblo no hay.
          meaning: There isn’t one in this village.
    are-you-customer:
      speakerRole: staff
      target: ¿Es cliente del banco?
      english: Are you a customer of the bank?
      responses:
        - target: No, estoy de viaje.
          meaning: No, I’m travelling.
        - target: No, mi banco es extranjero.
          meaning: No, my bank is abroad.
    exchange-money:
      intent: exchange_money
      target: Quería cambiar dinero.
      english: I’d like to change some money.
      responses:
        - target: ¿Qué moneda trae?
          meaning: What currency do you have?
          answers:
            - target: Libras.
              english: Pounds.
            - target: Dólares.
              english: Dollars.
        - target: Solo cambiamos a clientes.
          meaning: We only change money for customers.
    ask-exchange-rate:
      intent: ask_exchange_rate
      target: ¿A cuánto está el cambio?
      english: What’s the exchange rate?
      responses:
        - target: Lo tiene en esa pantalla.
          meaning: It’s on that screen.
        - target: Depende de la cantidad.
          meaning: It depends on the amount.
    ask-bank-fee:
      intent: ask_bank_fee
      target: ¿Cobran comisión?
      english: Is there a fee?
      responses:
        - target: Sí, cuatro euros.
          meaning: Yes, four euros.
        - target: No, va incluida en el cambio.
          meaning: No, it’s included in the rate.
    withdraw-cash:
      intent: withdraw_cash
      target: Quería sacar dinero.
      english: I’d like to withdraw some cash.
      responses:
        - target: ¿Cuánto quiere sacar?
          meaning: How much do you want to take out?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: euro_amount=100}
            - target: ¿Cuál es el máximo?
              english: What’s the maximum?
        - target: Con tarjeta extranjera, solo en el cajero.
          meaning: With a foreign card, only at the machine.
    ask-smaller-notes:
      intent: ask_smaller_notes
      target: ¿Me lo cambia por billetes más pequeños?
      english: Could you change this for smaller notes?
      responses:
        - target: Sí, se lo doy en billetes de diez.
          meaning: Yes, I’ll give you tens.
        - target: La caja ya está cerrada.
          meaning: The cash desk has closed.
    collect-money-transfer:
      intent: collect_money_transfer
      target: Vengo a cobrar un envío de dinero.
      english: I’m here to collect a money transfer.
      responses:
        - target: Necesito el código y su pasaporte.
          meaning: I need the code and your passport.
        - target: Todavía no ha llegado.
          meaning: It hasn’t arrived yet.
  Card problems:
    report-card-retained:
      intent: report_card_retained
      target: El cajero se ha quedado con mi tarjeta.
      english: The cash machine has kept my card.
      responses:
        - target: Enséñeme el pasaporte y lo miramos.
          meaning: Show me your passport and we’ll look.
        - target: No podemos devolvérsela; llame a su banco.
          meaning: We can’t return it; call your bank.
    report-no-cash-dispensed:
      intent: report_no_cash_dispensed
      target: El cajero no me ha dado el dinero.
      english: The cash machine didn’t give me my money.
      responses:
        - target: ¿Cuánto ha pedido?
          meaning: How much did you ask for?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: euro_amount=100}
            - target: Aquí está el recibo.
              english: Here’s the receipt.
        - target: Tiene que reclamarlo a su banco.
          meaning: You have to claim it from your bank.
    report-card-declined:
      intent: report_card_declined
      target: Mi tarjeta no funciona.
      english: My card isn’t working.
      responses:
        - target: Pruebe en otro cajero.
          meaning: Try another machine.
        - target: Puede que su banco la haya bloqueado.
          meaning: Your bank may have blocked it.
    block-bank-card:
      intent: block_bank_card
      target: Necesito bloquear mi tarjeta.
      english: I need to block my card.
      responses:
        - target: Hágalo desde la aplicación de su banco.
          meaning: Do it from your bank’s app.
        - target: Puede llamar a su banco desde aquí.
          meaning: You can call your bank from here.
  Payments and refunds:
    ask-local-currency:
      intent: ask_local_currency
      target: Cóbreme en la moneda local, por favor.
      english: Please charge me in the local currency.
      responses:
        - target: Claro, en euros, sin conversión.
          meaning: Of course, in euros, with no conversion.
        - target: Puede elegirlo usted en la pantalla.
          meaning: You can choose on the screen.
    report-wrong-change:
      intent: report_wrong_change
      target: Creo que el cambio está mal.
      english: I think the change is wrong.
      responses:
        - target: Tiene razón, disculpe.
          meaning: You’re right, I’m sorry.
        - target: Vamos a contarlo otra vez.
          meaning: Let’s count it again.
    report-double-charge:
      intent: report_double_charge
      target: Me han cobrado dos veces en la tarjeta.
      english: My card has been charged twice.
      responses:
        - target: Lo compruebo y le devuelvo uno de los cargos.
          meaning: I’ll check and refund one of the charges.
        - target: Solo nos consta un pago, consulte a su banco.
          meaning: We only show one payment; ask your bank.
    ask-money-back:
      intent: ask_money_back
      target: Me gustaría que me devolvieran el dinero.
      english: I’d like my money back.
      responses:
        - target: ¿Tiene el tique?
          meaning: Do you have the receipt?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: No, no lo tengo.
              english: No, I don’t have it.
        - target: Lo siento, no se puede devolver el dinero.
          meaning: Sorry, it isn’t refundable.
    ask-company-invoice:
      intent: ask_company_invoice
      target: ¿Me hace una factura a nombre de mi empresa?
      english: Could I have an invoice in my company’s name?
      responses:
        - target: Claro, necesito los datos fiscales de la empresa.
          meaning: Of course, I need the company’s tax details.
        - target: Se la enviamos más tarde.
          meaning: We’ll send it to you later.
  Post:
    ask-post-office:
      intent: ask_post_office
      target: ¿Dónde está la oficina de Correos?
      english: Where’s the post office?
      responses:
        - target: En la calle principal.
          meaning: On the main street.
        - target: Para sellos, le vale el estanco.
          meaning: For stamps, the tobacconist’s will do.
    buy-stamps:
      intent: buy_stamps
      target: '{stamps} al extranjero, por favor.'
      english: '{stamps} going abroad, please.'
      slots: {stamps: stamp_count}
      responses:
        - target: ¿Para qué país?
          meaning: For which country?
          answers:
            - target: Es para enviar {country}.
              english: It’s for sending {country}.
              slots: {country: to_country}
            - target: Le escribo la dirección.
              english: I’ll write the address down for you.
        - target: Para Europa son dos euros por postal.
          meaning: For Europe it’s two euros a postcard.
    ask-stamp-postbox:
      target: ¿Este sello vale para los buzones de Correos?
      english: Is this stamp valid in Correos postboxes?
      responses:
        - target: Sí, en cualquier buzón amarillo.
          meaning: Yes, in any yellow postbox.
        - target: No, es de una empresa privada.
          meaning: No, it’s from a private company.
    send-parcel:
      intent: send_parcel
      target: Quería enviar este paquete {country}.
      english: I’d like to send this parcel {country}.
      slots: {country: to_country}
      responses:
        - target: Póngalo en la báscula.
          meaning: Put it on the scales.
        - target: Son treinta y cuatro euros.
          meaning: That’s thirty-four euros.
    what-is-inside:
      speakerRole: staff
      target: ¿Qué contiene el paquete?
      english: What’s in the parcel?
      responses:
        - target: Ropa y regalos.
          meaning: Clothes and gifts.
        - target: Libros y documentos.
          meaning: Books and documents.
    standard-or-express:
      speakerRole: staff
      target: ¿Ordinario o urgente?
      english: Standard or express?
      responses:
        - target: Lo más barato.
          meaning: Whichever is cheapest.
        - target: Urgente, por favor.
          meaning: Express, please.
    ask-tracked-post:
      intent: ask_tracked_post
      target: ¿Puedo enviarlo con seguimiento?
      english: Can I send it with tracking?
      responses:
        - target: Sí, certificado; rellene este impreso.
          meaning: Yes, by registered post; fill in this form.
        - target: Ya lo lleva; el número está en el recibo.
          meaning: It’s included; the number is on the receipt.
    ask-delivery-time:
      intent: ask_delivery_time
      target: ¿Cuántos días tarda en llegar?
      english: How many days will it take?
      responses:
        - target: Unos siete días laborables.
          meaning: About seven working days.
        - target: Depende de la aduana.
          meaning: It depends on customs.
    ask-send-luggage-ahead:
      target: ¿Puedo mandar la mochila a la siguiente etapa del Camino?
      english: Can I send my rucksack on to the next stage of the Camino?
      responses:
        - target: Sí, dígame a qué albergue.
          meaning: Yes, tell me which hostel.
        - target: En esta época no hacemos ese servicio.
          meaning: We don’t offer that at this time of year.
    ask-print-document:
      intent: ask_print_document
      target: ¿Dónde puedo imprimir un documento?
      english: Where can I print a document?
      responses:
        - target: En la copistería de enfrente.
          meaning: At the copy shop opposite.
        - target: Pruebe en una papelería.
          meaning: Try a stationer’s.
