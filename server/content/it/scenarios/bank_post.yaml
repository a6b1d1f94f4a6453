note: >-
  Take a numbered ticket and have your passport ready. A cash machine is a “bancomat”; if it offers to convert the sum, choosing the local
  currency is usually cheaper. Banks and small post offices may close for lunch or all afternoon.
countryNotes:
  - countryCodes: [IT]
    text: >-
      Tobacconists sell stamps too. Some souvenir shops sell private couriers’ stamps, which do not work in the red post boxes.
  - countryCodes: [CH]
    text: >-
      The currency is the Swiss franc, and post boxes are yellow. Parcels abroad need a customs declaration.
sections:
  Cash:
    ask-cash-machine:
      intent: ask_cash_machine
      target: Dov’è il bancomat più vicino?
      english: Where’s the nearest cash machine?
      responses:
        - target: In piazza, accanto alla farmacia.
          meaning: In the square, next to the pharmacy.
        - target: Ce n’è uno alla posta.
          meaning: There’s one at the post office.
    exchange-money:
      intent: exchange_money
      target: Vorrei cambiare dei soldi.
      english: I’d like to change some money.
      responses:
        - target: Che valuta ha?
          meaning: What currency do you have?
          answers:
            - target: Sterline.
              english: Pounds.
            - target: Dollari.
              english: Dollars.
            - target: Questa.
              english: This one.
        - target: Cambiamo solo ai nostri clienti.
          meaning: We only change money for our own customers.
    ask-exchange-rate:
      intent: ask_exchange_rate
      target: Qual è il tasso di cambio?
      english: What’s the exchange rate?
      responses:
        - target: È sul tabellone.
          meaning: It’s on the board.
        - target: Le scrivo quanto riceve.
          meaning: I’ll write down how much you’ll get.
    ask-bank-fee:
      intent: ask_bank_fee
      target: C’è una commissione?
      english: Is there a fee?
      responses:
        - target: Sì, il tre per cento.
          meaning: Yes, three per cent.
        - target: No, è già compresa nel cambio.
          meaning: No, it’s already in the rate.
    withdraw-cash:
      intent: withdraw_cash
      target: Vorrei prelevare dei contanti.
      english: I’d like to withdraw some cash.
      responses:
        - target: Con una carta estera deve usare il bancomat.
          meaning: With a foreign card you have to use the cash machine.
        - target: Mi dia la carta e un documento.
          meaning: Give me your card and some ID.
    which-notes:
      speakerRole: staff
      target: In che tagli li vuole?
      english: Which notes would you like?
      responses:
        - target: Banconote piccole, per favore.
          meaning: Small notes, please.
        - target: È lo stesso.
          meaning: I don’t mind.
    ask-smaller-notes:
      intent: ask_smaller_notes
      target: Me la può cambiare in tagli più piccoli?
      english: Could you change this for smaller notes?
      responses:
        - target: Vanno bene da dieci?
          meaning: Are tens all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Anche qualche moneta, per favore.
              english: Some coins too, please.
        - target: Mi dispiace, non ne ho.
          meaning: I’m sorry, I don’t have any.
    collect-money-transfer:
      intent: collect_money_transfer
      target: Devo ritirare un trasferimento di denaro.
      english: I’m here to collect a money transfer.
      responses:
        - target: Ha il codice e un documento?
          meaning: Do you have the code and some ID?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: Un attimo, controllo.
              english: One moment, I’ll check.
        - target: Non è ancora arrivato.
          meaning: It hasn’t arrived yet.
  Card problems:
    report-card-retained:
      intent: report_card_retained
      target: Il bancomat mi ha trattenuto la carta.
      english: The cash machine has kept my card.
      responses:
        - target: Quando è successo?
          meaning: When did it happen?
          answers:
            - target: Proprio adesso.
              english: Just now.
            - target: '{day} {time}.'
              english: '{day} {time}.'
              slots: {day: past_day=yesterday, time: around_time}
        - target: Non possiamo restituirla, la faccia bloccare.
          meaning: We can’t return it. Have it blocked.
    report-no-cash-dispensed:
      intent: report_no_cash_dispensed
      target: Il bancomat non mi ha dato i soldi.
      english: The cash machine didn’t give me my money.
      responses:
        - target: Ha la ricevuta?
          meaning: Do you have the receipt?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
        - target: Deve fare reclamo alla sua banca.
          meaning: You need to claim through your own bank.
    report-card-declined:
      intent: report_card_declined
      target: La mia carta non funziona.
      english: My card isn’t working.
      responses:
        - target: Provi a inserirla.
          meaning: Try inserting it.
        - target: Ne ha un’altra?
          meaning: Do you have another?
          answers:
            - target: Sì, provo con questa.
              english: Yes, I’ll try this one.
            - target: No, ho solo questa.
              english: No, I only have this one.
    block-bank-card:
      intent: block_bank_card
      target: Devo bloccare la mia carta.
      english: I need to block my card.
      responses:
        - target: Deve chiamare la sua banca.
          meaning: You need to call your own bank.
        - target: Può usare questo telefono.
          meaning: You can use this phone.
  Payments and refunds:
    ask-local-currency:
      intent: ask_local_currency
      target: Mi faccia pagare in valuta locale, per favore.
      english: Please charge me in the local currency.
      responses:
        - target: Certo, senza conversione.
          meaning: Of course, with no conversion.
        - target: Può scegliere lei sullo schermo.
          meaning: You can choose on the screen.
    report-wrong-change:
      intent: report_wrong_change
      target: Credo che il resto sia sbagliato.
      english: I think the change is wrong.
      responses:
        - target: Ha ragione, mi scusi.
          meaning: You’re right, I’m sorry.
        - target: Ricontiamo insieme.
          meaning: Let’s count it again.
    report-double-charge:
      intent: report_double_charge
      target: Ho un doppio addebito sulla carta.
      english: My card has been charged twice.
      responses:
        - target: Controllo e le rimborso uno dei due.
          meaning: I’ll check and refund one of the charges.
        - target: A noi risulta un solo pagamento, senta la sua banca.
          meaning: We only show one payment; ask your bank.
    ask-money-back:
      intent: ask_money_back
      target: Vorrei un rimborso.
      english: I’d like my money back.
      responses:
        - target: Ha lo scontrino?
          meaning: Do you have the receipt?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
        - target: Mi dispiace, non è rimborsabile.
          meaning: Sorry, it isn’t refundable.
    ask-company-invoice:
      intent: ask_company_invoice
      target: Posso avere una fattura intestata alla mia azienda?
      english: Could I have an invoice in my company’s name?
      responses:
        - target: Certo, mi servono i dati dell’azienda.
          meaning: Of course, I need the company’s details.
        - target: Gliela mandiamo più tardi.
          meaning: We’ll send it to you later.
  Post:
    ask-post-office:
      intent: ask_post_office
      target: Dov’è l’ufficio postale?
      english: Where’s the post office?
      responses:
        - target: In fondo a questa via.
          meaning: At the end of this street.
        - target: Vicino alla stazione, ma ora è chiuso.
          meaning: Near the station, but it’s closed now.
    take-a-number:
      speakerRole: staff
      target: Deve prendere il numero.
      english: You need to take a number.
      responses:
        - target: Quale tasto per spedire?
          meaning: Which button for sending something?
        - target: Dov’è la macchinetta?
          meaning: Where’s the machine?
    buy-stamps:
      intent: buy_stamps
      target: '{stamps} per cartoline per l’estero, per favore.'
      english: '{stamps} for postcards abroad, please.'
      slots: {stamps: stamp_count}
      responses:
        - target: Dove deve spedire?
          meaning: Where are you sending to?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: to_country}
            - target: In Europa.
              english: To Europe.
        - target: Quelli per l’estero sono finiti.
          meaning: We’re out of the ones for abroad.
    send-parcel:
      intent: send_parcel
      target: Vorrei spedire questo pacco {country}.
      english: I’d like to send this parcel {country}.
      slots: {country: to_country}
      responses:
        - target: Lo metta sulla bilancia.
          meaning: Put it on the scales.
        - target: Ordinario o espresso?
          meaning: Standard or express?
          answers:
            - target: Il più economico.
              english: The cheapest.
            - target: Il più veloce.
              english: The fastest.
    what-is-in-parcel:
      speakerRole: staff
      target: Che cosa contiene?
      english: What’s in it?
      responses:
        - target: Vestiti e regali.
          meaning: Clothes and presents.
        - target: Solo documenti.
          meaning: Only documents.
    fill-customs-form:
      speakerRole: staff
      target: Compili la dichiarazione per la dogana.
      english: Fill in the customs declaration.
      responses:
        - target: Posso scrivere in inglese?
          meaning: Can I write in English?
        - target: Dove metto il mittente?
          meaning: Where do I put the sender?
    ask-tracked-post:
      intent: ask_tracked_post
      target: Posso fare una spedizione tracciata?
      english: Can I send it with tracking?
      responses:
        - target: Sì, il codice è sulla ricevuta.
          meaning: Yes, the code is on the receipt.
        - target: Sì, per raccomandata.
          meaning: Yes, by registered post.
    ask-delivery-time:
      intent: ask_delivery_time
      target: In quanti giorni arriva?
      english: How many days will it take?
      responses:
        - target: Circa cinque giorni lavorativi.
          meaning: About five working days.
        - target: Dipende dalla dogana.
          meaning: It depends on customs.
    where-is-post-box:
      target: Dov’è la buca delle lettere?
      english: Where’s the post box?
      responses:
        - target: Qui fuori, a destra.
          meaning: Just outside, on the right.
        - target: Dia pure a me.
          meaning: You can give it to me.
    ask-print-document:
      intent: ask_print_document
      target: Dove posso stampare un documento?
      english: Where can I print a document?
      responses:
        - target: In copisteria, qui di fronte.
          meaning: At the copy shop opposite.
        - target: Provi in cartoleria.
          meaning: Try the stationer’s.
