note: >-
  Go in the morning, greet the stallholder and let them pick the fruit unless you are invited to. Food is sold by the kilo or the “etto”, a
  hundred grams. Food prices are fixed, but you can bargain politely for second-hand goods. Small change is welcome.
sections:
  Choosing:
    what-can-i-give-you:
      speakerRole: staff
      target: Che cosa le do?
      english: What can I get you?
      responses:
        - target: '{weight} di {food}.'
          meaning: '{weight} of {food}.'
          slots: {weight: produce_weight=500, food: produce}
        - target: Sto ancora guardando.
          meaning: I’m still looking.
    ask-what-is-this:
      intent: ask_what_is_this
      target: Come si chiama questo?
      english: What’s this called?
      responses:
        - target: È un finocchio.
          meaning: It’s fennel.
        - target: È scritto sul cartellino.
          meaning: It’s written on the label.
    ask-in-season:
      intent: ask_in_season
      target: Che cosa c’è di stagione?
      english: What’s in season?
      responses:
        - target: Le pesche, sono dolcissime.
          meaning: The peaches. They’re very sweet.
        - target: Carciofi e arance.
          meaning: Artichokes and oranges.
    ask-taste:
      intent: ask_taste
      target: Posso assaggiare?
      english: May I have a taste?
      responses:
        - target: Certo, tenga.
          meaning: Of course, here.
        - target: Questo no, è confezionato.
          meaning: Not this one. It’s packaged.
    ask-ripe:
      intent: ask_ripe
      target: Sono maturi?
      english: Are they ripe?
      responses:
        - target: Per quando le servono?
          meaning: When do you need them for?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day}
            - target: Tra qualche giorno.
              english: In a few days.
        - target: Sì, sono pronti da mangiare.
          meaning: Yes, they’re ready to eat.
    ask-local-produce:
      intent: ask_local_produce
      target: È della zona?
      english: Is it from around here?
      responses:
        - target: Sì, è produzione nostra.
          meaning: Yes, it’s our own produce.
        - target: No, viene da un’altra regione.
          meaning: No, it comes from another region.
    ask-pasteurised:
      intent: ask_pasteurised
      target: È fatto con latte pastorizzato?
      english: Is it made with pasteurised milk?
      responses:
        - target: Sì, è pastorizzato.
          meaning: Yes, it’s pasteurised.
        - target: No, è a latte crudo.
          meaning: No, it’s made with raw milk.
        - target: Non lo so, guardo l’etichetta.
          meaning: I don’t know. I’ll look at the label.
    ask-pick-own:
      intent: ask_pick_own
      target: Posso sceglierli io?
      english: May I pick them myself?
      responses:
        - target: Sì, ecco il sacchetto.
          meaning: Yes, here’s a bag.
        - target: Me li indichi, faccio io.
          meaning: Point to them and I’ll do it.
  Buying:
    ask-price-per-kilo:
      intent: ask_price_per_kilo
      target: Quanto costa al chilo?
      english: How much is a kilo?
      responses:
        - target: Tre e cinquanta.
          meaning: Three fifty.
        - target: Si vende al pezzo.
          meaning: It’s sold by the piece.
    buy-by-weight:
      intent: buy_by_weight
      answerInput: price
      target: '{weight} di {food}, per favore.'
      english: '{weight} of {food}, please.'
      slots: {weight: produce_weight=500, food: produce}
      responses:
        - target: È un po’ di più, lascio?
          meaning: It’s a bit over. Is that all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Un po’ meno, per favore.
              english: A little less, please.
        - target: Non ne ho più, mi dispiace.
          meaning: I have none left, I’m sorry.
    buy-by-count:
      intent: buy_by_count
      answerInput: price
      target: '{count} di questi, per favore.'
      english: '{count} of these, please.'
      slots: {count: number=3}
      responses:
        - target: Ecco a lei.
          meaning: Here you are.
        - target: Si vendono solo a cassetta.
          meaning: They’re only sold by the crate.
    buy-cheese-piece:
      intent: buy_cheese_piece
      target: Un pezzetto di quel formaggio, per favore.
      english: A small piece of that cheese, please.
      responses:
        - target: Così va bene?
          meaning: Is this much all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: La metà, per favore.
              english: Half that, please.
        - target: Le taglio un paio d’etti.
          meaning: I’ll cut you about two hundred grams.
    ask-little-more:
      intent: ask_little_more
      target: Un po’ di più, per favore.
      english: A little more, please.
      responses:
        - target: Ecco, ne aggiungo ancora.
          meaning: There, I’ll add some more.
        - target: È tutto quello che ho.
          meaning: That’s all I have.
    ask-little-less:
      intent: ask_little_less
      target: Un po’ meno, per favore.
      english: A little less, please.
      responses:
        - target: Ne tolgo un po’.
          meaning: I’ll take some off.
        - target: Meno di così non posso.
          meaning: I can’t do less than that.
    anything-else:
      speakerRole: staff
      target: Poi? Serve altro?
      english: What else? Anything more?
      responses:
        - target: Anche {weight} di {food}.
          meaning: '{weight} of {food} too.'
          slots: {weight: produce_weight=1000, food: produce=orange}
        - target: No, quant’è?
          meaning: No, how much is it?
    say-enough:
      intent: say_enough
      answerInput: price
      target: Basta così, grazie.
      english: That’s enough, thank you.
      responses:
        - target: Sono sei e quaranta.
          meaning: That’s six forty.
        - target: Le regalo un po’ di basilico.
          meaning: I’ll throw in some basil.
    clean-the-fish:
      target: Mi può pulire il pesce?
      english: Could you clean the fish for me?
      responses:
        - target: Certo, glielo sfiletto anche.
          meaning: Of course, I’ll fillet it too.
        - target: È già pulito.
          meaning: It’s already cleaned.
    have-small-change:
      speakerRole: staff
      target: Ha moneta?
      english: Do you have any change?
      responses:
        - target: Un attimo, controllo.
          meaning: One moment, I’ll check.
        - target: No, posso pagare con la carta?
          meaning: No, can I pay by card?
  Crafts and bargaining:
    ask-handmade:
      intent: ask_handmade
      target: È fatto a mano?
      english: Is it handmade?
      responses:
        - target: Sì, li faccio io.
          meaning: Yes, I make them myself.
        - target: No, è fatto a macchina.
          meaning: No, it’s machine-made.
    say-too-expensive:
      intent: say_too_expensive
      target: Per me è troppo caro.
      english: That’s too expensive for me.
      responses:
        - target: Se ne prende due, le faccio lo sconto.
          meaning: If you take two, I’ll give you a discount.
        - target: Mi dispiace, il prezzo è quello.
          meaning: I’m sorry, that’s the price.
    offer-price:
      intent: offer_price
      countryCodes: [IT]
      target: Facciamo {amount}?
      english: Would you take {amount}?
      slots: {amount: euro_amount}
      responses:
        - target: Va bene, affare fatto.
          meaning: All right, it’s a deal.
        - target: No, è troppo poco.
          meaning: No, that’s too little.
    offer-price-francs:
      intent: offer_price
      countryCodes: [CH]
      target: Facciamo {amount}?
      english: Would you take {amount}?
      slots: {amount: franc_amount}
      responses:
        - target: Va bene, affare fatto.
          meaning: All right, it’s a deal.
        - target: No, è troppo poco.
          meaning: No, that’s too little.
    ask-pack-for-travel:
      intent: ask_pack_for_travel
      target: Me lo può imballare per il viaggio?
      english: Can you pack it for travelling?
      responses:
        - target: Sì, lo avvolgo bene.
          meaning: Yes, I’ll wrap it well.
        - target: Ho solo un sacchetto.
          meaning: I only have a bag.
