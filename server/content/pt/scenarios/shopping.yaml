note: >-
  Greet the assistant as you go in. Sizes are continental, “saldos” are the sales, and the fitting room is the “provador”. A shop need not
  take back something that is not faulty, so ask before you pay. Residents outside the EU can ask for a tax refund form.
sections:
  Looking:
    need-help:
      speakerRole: staff
      target: Precisa de ajuda?
      english: Do you need any help?
      responses:
        - target: Procuro {item}.
          meaning: I’m looking for {item}.
          slots: {item: clothing}
        - target: Para já não, obrigado.
          feminineForm: Para já não, obrigada.
          meaning: Not for now, thank you.
    say-just-looking:
      intent: say_just_looking
      target: Estou só a ver, obrigado.
      feminineForm: Estou só a ver, obrigada.
      english: I’m just looking, thanks.
      responses:
        - target: Esteja à vontade.
          meaning: Feel free.
        - target: Se precisar, chame.
          meaning: Call me if you need me.
    ask-for-clothing:
      intent: ask_for_clothing
      target: Procuro {item}.
      english: I’m looking for {item}.
      slots: {item: clothing}
      responses:
        - target: É para si?
          meaning: Is it for you?
          answers:
            - target: Sim, é para mim.
              english: Yes, it’s for me.
            - target: É para oferecer.
              english: It’s a present.
            - target: É para uma criança.
              english: It’s for a child.
        - target: Veja no piso de cima.
          meaning: Try upstairs.
    ask-where-to-buy:
      intent: ask_where_to_buy
      target: Onde posso comprar {item}?
      english: Where can I buy {item}?
      slots: {item: shop_item}
      responses:
        - target: Tente no centro comercial.
          meaning: Try the shopping centre.
        - target: Há uma loja ao fundo da rua.
          meaning: There’s a shop at the end of the street.
    ask-souvenir:
      intent: ask_souvenir
      target: Procuro uma lembrança típica daqui.
      english: I’m looking for a local gift.
      responses:
        - target: Temos azulejos pintados à mão.
          meaning: We have hand-painted tiles.
        - target: Quanto quer gastar?
          meaning: How much do you want to spend?
          answers:
            - target: Até {amount}.
              english: Up to {amount}.
              slots: {amount: euro_amount}
            - target: Não muito.
              english: Not much.
    real-cork:
      target: Isto é cortiça verdadeira?
      english: Is this real cork?
      responses:
        - target: É, do Alentejo.
          meaning: Yes, from the Alentejo.
        - target: Só a parte de fora.
          meaning: Only the outside.
    ask-cheaper-item:
      intent: ask_cheaper_item
      target: Tem alguma coisa mais em conta?
      english: Do you have anything cheaper?
      responses:
        - target: Estes estão em saldo.
          meaning: These are in the sale.
        - target: Esse é o mais barato.
          meaning: That’s the cheapest.
  Trying on:
    what-size:
      speakerRole: staff
      target: Que tamanho veste?
      english: What size are you?
      responses:
        - target: Visto o tamanho {size}.
          meaning: I take {size}.
          slots: {size: clothing_size}
        - target: Não sei os tamanhos de cá.
          meaning: I don’t know the sizes here.
    ask-clothing-size:
      intent: ask_clothing_size
      target: Tem isto no tamanho {size}?
      english: Do you have this in {size}?
      slots: {size: clothing_size}
      responses:
        - target: Vou ver ao armazém.
          meaning: I’ll check the stockroom.
        - target: Só há o que está exposto.
          meaning: There’s only what’s on display.
    ask-shoe-size:
      intent: ask_shoe_size
      target: Tem estes sapatos no número {size}?
      english: Do you have these shoes in size {size}?
      slots: {size: shoe_size}
      responses:
        - target: Tenho, vou buscar.
          meaning: I do; I’ll get them.
        - target: Nesse número, só noutra cor.
          meaning: In that size, only in another colour.
    ask-other-colour:
      intent: ask_other_colour
      target: Tem isto em {colour}?
      english: Do you have this in {colour}?
      slots: {colour: colour}
      responses:
        - target: Tenho, aqui está.
          meaning: I do, here it is.
        - target: Nessa cor, não.
          meaning: Not in that colour.
    ask-try-on:
      intent: ask_try_on
      target: Posso experimentar?
      english: Can I try it on?
      responses:
        - target: Os provadores são ao fundo.
          meaning: The fitting rooms are at the back.
        - target: Quantas peças leva?
          meaning: How many items do you have?
          answers:
            - target: Só esta.
              english: Just this one.
            - target: Estas todas.
              english: All of these.
    how-does-it-fit:
      speakerRole: staff
      target: Então, ficou bem?
      english: So, did it fit?
      responses:
        - target: Ficou, vou levar.
          meaning: It did; I’ll take it.
        - target: Fica apertado.
          meaning: It’s tight.
        - target: Fica largo.
          meaning: It’s loose.
    ask-bigger-size:
      intent: ask_bigger_size
      target: Tem o tamanho acima?
      english: Do you have a bigger size?
      responses:
        - target: Trago já.
          meaning: I’ll bring it right away.
        - target: Esse é o maior.
          meaning: That’s the biggest.
    ask-smaller-size:
      intent: ask_smaller_size
      target: Tem o tamanho abaixo?
      english: Do you have a smaller size?
      responses:
        - target: Experimente este.
          meaning: Try this one.
        - target: Esse é o mais pequeno.
          meaning: That’s the smallest.
  Paying and returns:
    buy-item:
      intent: buy_item
      target: Vou levar.
      english: I’ll take it.
      responses:
        - target: Pode pagar na caixa.
          meaning: You can pay at the till.
        - target: Dinheiro ou cartão?
          meaning: Cash or card?
          answers:
            - target: Com cartão.
              english: By card.
            - target: Em dinheiro.
              english: In cash.
    is-it-gift:
      speakerRole: staff
      target: É para oferta?
      english: Is it a gift?
      responses:
        - target: É, tire o preço, por favor.
          meaning: Yes, take the price off, please.
        - target: Não, é para mim.
          meaning: No, it’s for me.
    ask-gift-wrap:
      intent: ask_gift_wrap
      target: Pode fazer um embrulho para oferta?
      english: Could you gift-wrap it?
      responses:
        - target: Faço, e junto o talão de troca.
          meaning: I will, and I’ll add a gift receipt.
        - target: Só tenho sacos de papel.
          meaning: I only have paper bags.
    ask-tax-refund:
      intent: ask_tax_refund
      target: Pode dar-me o formulário para o reembolso do IVA?
      english: Could I have a VAT refund form?
      responses:
        - target: Preciso do seu passaporte.
          meaning: I need your passport.
        - target: A compra não chega ao valor mínimo.
          meaning: The purchase is below the minimum.
    return-item:
      intent: return_item
      target: Queria devolver isto.
      english: I’d like to return this.
      responses:
        - target: Tem o talão?
          meaning: Do you have the receipt?
          answers:
            - target: Sim, aqui está.
              english: Yes, here it is.
            - target: Não tenho.
              english: I don’t have it.
        - target: Só fazemos troca ou damos um vale.
          meaning: We only exchange or give a credit note.
    exchange-item:
      intent: exchange_item
      target: Posso trocar isto?
      english: Can I exchange this?
      responses:
        - target: Pode, com a etiqueta e o talão.
          meaning: Yes, with the tag and receipt.
        - target: Os artigos em saldo não se trocam.
          meaning: Sale items can’t be exchanged.
  Services:
    ask-haircut:
      intent: ask_haircut
      target: Queria cortar o cabelo.
      english: I’d like a haircut.
      responses:
        - target: Como quer o corte?
          meaning: How would you like it cut?
          answers:
            - target: Só as pontas.
              english: Just a trim.
            - target: Como nesta fotografia.
              english: Like in this photo.
        - target: Só com marcação.
          meaning: By appointment only.
    ask-repair-item:
      intent: ask_repair_item
      target: Consegue arranjar {item}?
      english: Can you repair {item}?
      slots: {item: repair_item}
      responses:
        - target: Consigo, passe cá amanhã.
          meaning: I can; come by tomorrow.
        - target: Isso já não tem arranjo.
          meaning: That can’t be repaired.
