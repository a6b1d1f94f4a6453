note: >-
  A cash machine is a “multibanco”; if it offers to convert to your currency, choose euros. Banks keep short weekday hours, and many change
  money only for their own customers. Post offices are marked CTT: take a numbered ticket as you go in.
sections:
  Cash and cards:
    are-you-customer:
      speakerRole: staff
      target: É cliente do banco?
      english: Are you a customer of the bank?
      responses:
        - target: Não, estou de férias.
          meaning: No, I’m on holiday.
        - target: Sim, tenho cá conta.
          meaning: Yes, I have an account here.
    ask-cash-machine:
      intent: ask_cash_machine
      target: Onde é o multibanco mais próximo?
      english: Where’s the nearest cash machine?
      responses:
        - target: Ao lado da farmácia.
          meaning: Next to the pharmacy.
        - target: Há um dentro do supermercado.
          meaning: There’s one inside the supermarket.
    exchange-money:
      intent: exchange_money
      target: Queria cambiar dinheiro.
      english: I’d like to change some money.
      responses:
        - target: Que moeda tem?
          meaning: Which currency do you have?
          answers:
            - target: Libras.
              english: Pounds.
            - target: Dólares.
              english: Dollars.
        - target: Tem de ir a uma casa de câmbio.
          meaning: You need to go to a bureau de change.
    ask-exchange-rate:
      intent: ask_exchange_rate
      target: Qual é a taxa de câmbio?
      english: What’s the exchange rate?
      responses:
        - target: Está ali no painel.
          meaning: It’s on the board there.
        - target: Faço-lhe já a conta.
          meaning: I’ll work it out for you now.
    ask-bank-fee:
      intent: ask_bank_fee
      target: Cobram comissão?
      english: Is there a fee?
      responses:
        - target: Cinco euros por operação.
          meaning: Five euros a transaction.
        - target: Já está incluída na taxa.
          meaning: It’s included in the rate.
    withdraw-cash:
      intent: withdraw_cash
      target: Queria levantar dinheiro.
      english: I’d like to withdraw some cash.
      responses:
        - target: Com esse cartão, só no multibanco.
          meaning: With that card, only at the cash machine.
        - target: Quanto quer levantar?
          meaning: How much do you want to withdraw?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: withdrawal_amount=200}
            - target: Qual é o máximo?
              english: What’s the maximum?
    ask-smaller-notes:
      intent: ask_smaller_notes
      target: Pode trocar por notas mais pequenas?
      english: Could you change this for smaller notes?
      responses:
        - target: De dez ou de vinte?
          meaning: Tens or twenties?
          answers:
            - target: De dez.
              english: Tens.
            - target: De vinte.
              english: Twenties.
        - target: Este balcão não tem serviço de caixa.
          meaning: This branch has no cash desk.
    collect-money-transfer:
      intent: collect_money_transfer
      target: Venho levantar uma transferência de dinheiro.
      english: I’m here to collect a money transfer.
      responses:
        - target: Preciso do código e do passaporte.
          meaning: I need the code and your passport.
        - target: Ainda não chegou.
          meaning: It hasn’t arrived yet.
  Card problems:
    report-card-retained:
      intent: report_card_retained
      target: O multibanco ficou com o meu cartão.
      english: The cash machine has kept my card.
      responses:
        - target: Tem de contactar o seu banco.
          meaning: You need to contact your bank.
        - target: Quando foi?
          meaning: When was it?
          answers:
            - target: Agora mesmo.
              english: Just now.
            - target: Há {time}.
              english: '{time} ago.'
              slots: {time: elapsed_time=one_hour}
    report-no-cash-dispensed:
      intent: report_no_cash_dispensed
      target: O multibanco não me deu o dinheiro.
      english: The cash machine didn’t give me my money.
      responses:
        - target: Guarde o talão e reclame no seu banco.
          meaning: Keep the slip and claim from your bank.
        - target: Quanto pediu?
          meaning: How much did you ask for?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: withdrawal_amount}
            - target: Está no talão.
              english: It’s on the slip.
    report-card-declined:
      intent: report_card_declined
      target: O meu cartão não funciona.
      english: My card isn’t working.
      responses:
        - target: Experimente inserir o cartão.
          meaning: Try inserting the card.
        - target: Este terminal só aceita cartões portugueses.
          meaning: This terminal only takes Portuguese cards.
    block-bank-card:
      intent: block_bank_card
      target: Preciso de bloquear o meu cartão.
      english: I need to block my card.
      responses:
        - target: Só o seu banco o pode fazer.
          meaning: Only your bank can do that.
        - target: Pode ligar deste telefone.
          meaning: You can call from this phone.
  Payments and refunds:
    report-double-charge:
      intent: report_double_charge
      target: Cobraram-me duas vezes no cartão.
      english: My card has been charged twice.
      responses:
        - target: Vamos devolver um dos pagamentos.
          meaning: We’ll refund one of the payments.
        - target: Só vejo um pagamento. Fale com o seu banco.
          meaning: I can only see one payment. Speak to your bank.
    ask-money-back:
      intent: ask_money_back
      target: Queria o meu dinheiro de volta.
      english: I’d like my money back.
      responses:
        - target: Tem o talão?
          meaning: Do you have the receipt?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não tenho.
              english: I don’t have one.
        - target: Só posso dar-lhe um vale.
          meaning: I can only give you a voucher.
    ask-company-invoice:
      intent: ask_company_invoice
      target: Pode passar a fatura em nome da minha empresa?
      english: Could I have an invoice in my company’s name?
      responses:
        - target: Qual é o número de contribuinte da empresa?
          meaning: What’s the company’s tax number?
          answers:
            - target: Vou escrever.
              english: I’ll write it down.
            - target: Está no telemóvel.
              english: It’s on my phone.
        - target: Sim, enviamos por e-mail.
          meaning: Yes, we’ll send it by email.
  Post:
    ask-post-office:
      intent: ask_post_office
      target: Onde são os correios?
      english: Where’s the post office?
      responses:
        - target: Na praça principal.
          meaning: In the main square.
        - target: A papelaria faz esse serviço.
          meaning: The stationer’s provides that service.
    where-sending:
      speakerRole: staff
      target: É para que país?
      english: Which country is it for?
      responses:
        - target: '{country}.'
          meaning: '{country}.'
          slots: {country: to_country}
        - target: É para Portugal.
          meaning: It’s for Portugal.
    buy-stamps:
      intent: buy_stamps
      target: '{stamps} para postal, para o estrangeiro, por favor.'
      english: '{stamps} at the international postcard rate, please.'
      slots: {stamps: stamp_count}
      responses:
        - target: Para a Europa ou para fora da Europa?
          meaning: For Europe or outside Europe?
          answers:
            - target: Para a Europa.
              english: For Europe.
            - target: '{country}.'
              english: '{country}.'
              slots: {country: to_country=united_states}
        - target: Aqui tem, o marco do correio é lá fora.
          meaning: Here you are; the postbox is outside.
    send-parcel:
      intent: send_parcel
      target: Queria enviar esta encomenda {country}.
      english: I’d like to send this parcel {country}.
      slots: {country: to_country}
      responses:
        - target: Ponha na balança.
          meaning: Put it on the scales.
        - target: O que vai lá dentro?
          meaning: What’s inside?
          answers:
            - target: Roupa.
              english: Clothes.
            - target: Livros.
              english: Books.
            - target: Presentes.
              english: Presents.
    normal-or-priority:
      speakerRole: staff
      target: Correio normal ou azul?
      english: Standard or priority mail?
      responses:
        - target: O mais barato.
          meaning: The cheapest.
        - target: O mais rápido.
          meaning: The fastest.
    fill-customs-form:
      speakerRole: staff
      target: Tem de preencher a declaração para a alfândega.
      english: You need to fill in the customs form.
      responses:
        - target: Pode ajudar-me?
          meaning: Can you help me?
        - target: Posso escrever em inglês?
          meaning: May I write in English?
    ask-tracked-post:
      intent: ask_tracked_post
      target: Posso enviar por correio registado, para seguir a entrega?
      english: Can I send it registered, to track the delivery?
      responses:
        - target: Pode, o código vem no recibo.
          meaning: Yes, the code is on the receipt.
        - target: Pode, mas fica mais caro.
          meaning: Yes, but it costs more.
    ask-delivery-time:
      intent: ask_delivery_time
      target: Quantos dias demora a chegar?
      english: How many days will it take?
      responses:
        - target: Uns cinco dias úteis.
          meaning: About five working days.
        - target: Depende da alfândega.
          meaning: It depends on customs.
    buy-postal-box:
      isWidgetEligible: true
      target: Vendem caixas para enviar?
      english: Do you sell boxes for posting?
      responses:
        - target: Temos três tamanhos.
          meaning: We have three sizes.
        - target: Só envelopes almofadados.
          meaning: Only padded envelopes.
    ask-print-document:
      intent: ask_print_document
      target: Onde posso imprimir um documento?
      english: Where can I print a document?
      responses:
        - target: Na papelaria em frente.
          meaning: At the stationer’s opposite.
        - target: Experimente na biblioteca.
          meaning: Try the library.
