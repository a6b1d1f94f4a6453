note: >-
  Greet the assistant as you enter, and ask before unfolding things in a small shop. Clothes sizes are “taglie” and shoe sizes “numeri”.
  Shops need not take back something that is not faulty, so try it on first. Smaller shops often close at lunchtime.
sections:
  Looking:
    can-i-help:
      speakerRole: staff
      target: Posso aiutarla?
      english: Can I help you?
      responses:
        - target: Sì, cerco {item}.
          meaning: Yes, I’m looking for {item}.
          slots: {item: clothing}
        - target: Do solo un’occhiata, grazie.
          meaning: I’m just looking, thanks.
    say-just-looking:
      intent: say_just_looking
      target: Sto solo guardando, grazie.
      english: I’m just looking, thanks.
      responses:
        - target: Faccia pure.
          meaning: Go ahead.
        - target: Se ha bisogno, sono qui.
          meaning: I’m here if you need me.
    ask-for-clothing:
      intent: ask_for_clothing
      target: Cerco {item}.
      english: I’m looking for {item}.
      slots: {item: clothing}
      responses:
        - target: Per chi?
          meaning: Who for?
          answers:
            - target: Per me.
              english: For me.
            - target: Per un bambino di {age}.
              english: For a child aged {age}.
              slots: {age: young_child_age}
            - target: È un regalo.
              english: It’s a gift.
        - target: Provi al piano di sopra.
          meaning: Try upstairs.
    ask-souvenir:
      intent: ask_souvenir
      target: Cerco un regalo tipico della zona.
      english: I’m looking for a local gift.
      responses:
        - target: Queste ceramiche sono fatte qui.
          meaning: These ceramics are made here.
        - target: Qualcosa da mangiare va bene?
          meaning: Is something to eat all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Preferisco qualcosa che duri.
              english: I’d prefer something that lasts.
    ask-where-to-buy:
      intent: ask_where_to_buy
      target: Dove posso comprare {item}?
      english: Where can I buy {item}?
      slots: {item: needed_item}
      responses:
        - target: Nel negozio all’angolo.
          meaning: In the shop on the corner.
        - target: Provi al centro commerciale.
          meaning: Try the shopping centre.
    ask-cheaper-item:
      intent: ask_cheaper_item
      target: Ha qualcosa di meno caro?
      english: Do you have anything cheaper?
      responses:
        - target: Questi sono in saldo.
          meaning: These are in the sale.
        - target: È il più economico che abbiamo.
          meaning: It’s the cheapest we have.
  Trying on:
    what-size:
      speakerRole: staff
      target: Che taglia porta?
      english: What size do you take?
      responses:
        - target: La {size}.
          meaning: '{size}.'
          slots: {size: clothing_size}
        - target: Non conosco le vostre taglie.
          meaning: I don’t know your sizes.
    ask-clothing-size:
      intent: ask_clothing_size
      target: Di questo avete la taglia {size}?
      english: Do you have this in {size}?
      slots: {size: clothing_size}
      responses:
        - target: Guardo in magazzino.
          meaning: I’ll look in the stockroom.
        - target: Solo in un altro colore.
          meaning: Only in another colour.
    ask-shoe-size:
      intent: ask_shoe_size
      target: Di queste scarpe avete il {size}?
      english: Do you have these shoes in size {size}?
      slots: {size: shoe_size}
      responses:
        - target: Sì, gliele porto.
          meaning: Yes, I’ll bring them.
        - target: Quel numero è finito.
          meaning: That size is sold out.
    ask-other-colour:
      intent: ask_other_colour
      target: C’è anche in {colour}?
      english: Do you have this in {colour}?
      slots: {colour: colour}
      responses:
        - target: Sì, eccolo.
          meaning: Yes, here it is.
        - target: No, solo i colori esposti.
          meaning: No, only the colours on display.
    ask-try-on:
      intent: ask_try_on
      target: Posso provarlo?
      english: Can I try it on?
      responses:
        - target: Certo, il camerino è in fondo.
          meaning: Of course, the fitting room is at the back.
        - target: Questo articolo non si può provare.
          meaning: This item can’t be tried on.
    how-does-it-fit:
      speakerRole: staff
      target: Come le va?
      english: How does it fit?
      responses:
        - target: Va benissimo.
          meaning: It fits perfectly.
        - target: È un po’ stretto.
          meaning: It’s a bit tight.
        - target: È troppo largo.
          meaning: It’s too loose.
    ask-bigger-size:
      intent: ask_bigger_size
      target: Ha una taglia in più?
      english: Do you have a bigger size?
      responses:
        - target: Gliela porto subito.
          meaning: I’ll bring it now.
        - target: Questa è la più grande.
          meaning: This is the biggest.
    ask-smaller-size:
      intent: ask_smaller_size
      target: Ha una taglia in meno?
      english: Do you have a smaller size?
      responses:
        - target: Sì, provi questa.
          meaning: Yes, try this one.
        - target: No, ma possiamo stringerlo.
          meaning: No, but we can take it in.
  Paying and returns:
    buy-item:
      intent: buy_item
      answerInput: price
      target: Lo prendo.
      english: I’ll take it.
      responses:
        - target: Benissimo, venga alla cassa.
          meaning: Lovely. Come to the till.
        - target: Le serve altro?
          meaning: Do you need anything else?
          answers:
            - target: Basta così, grazie.
              english: That’s all, thanks.
            - target: Guardo ancora un po’.
              english: I’ll look a little longer.
    ask-gift-wrap:
      intent: ask_gift_wrap
      target: Mi fa una confezione regalo?
      english: Could you gift-wrap it?
      responses:
        - target: Certo, tolgo il prezzo.
          meaning: Of course. I’ll take the price off.
        - target: Posso darle una busta regalo.
          meaning: I can give you a gift bag.
    ask-tax-refund:
      intent: ask_tax_refund
      target: Mi fa il modulo per il rimborso dell’IVA?
      english: Could I have a tax refund form?
      responses:
        - target: Sì, mi serve il passaporto.
          meaning: Yes, I need your passport.
        - target: Non raggiunge la spesa minima.
          meaning: You haven’t reached the minimum spend.
    return-item:
      intent: return_item
      target: Vorrei restituire questo.
      english: I’d like to return this.
      responses:
        - target: Ha lo scontrino?
          meaning: Do you have the receipt?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
        - target: Posso farle solo un buono.
          meaning: I can only give you a credit note.
    exchange-item:
      intent: exchange_item
      target: Posso cambiarlo?
      english: Can I exchange this?
      responses:
        - target: Sì, con lo scontrino e l’etichetta.
          meaning: Yes, with the receipt and the tag.
        - target: La merce in saldo non si cambia.
          meaning: Sale goods can’t be exchanged.
  Services:
    ask-haircut:
      intent: ask_haircut
      target: Vorrei tagliarmi i capelli.
      english: I’d like a haircut.
      responses:
        - target: Come li vuole?
          meaning: How would you like it?
          answers:
            - target: Solo una spuntatina.
              english: Just a trim.
            - target: Come in questa foto.
              english: Like in this photo.
        - target: Solo su appuntamento.
          meaning: By appointment only.
    ask-repair-item:
      intent: ask_repair_item
      target: Mi può riparare {item}?
      english: Can you repair {item}?
      slots: {item: repair_item}
      responses:
        - target: Sì, ripassi domani.
          meaning: Yes, come back tomorrow.
        - target: Mi dispiace, non ho il ricambio.
          meaning: I’m sorry, I don’t have the part.
    made-locally:
      target: È fatto qui in zona?
      english: Is it made locally?
      responses:
        - target: Sì, nel nostro laboratorio.
          meaning: Yes, in our own workshop.
        - target: No, è importato.
          meaning: No, it’s imported.
