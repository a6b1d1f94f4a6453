note: >-
  A café is called a “bar”, and “un caffè” is an espresso. Say “Buongiorno” as you enter. “Un latte” is a glass of plain milk, so ask for a
  “caffellatte” if you want coffee in it.
countryNotes:
  - countryCodes: [IT]
    text: >-
      In busy places you pay first and show the receipt at the counter. Table service often costs more than standing.
  - countryCodes: [CH]
    text: >-
      In Ticino a croissant is also called a “chifer”, and you usually order at the table and pay afterwards.
sections:
  Arriving:
    pay-first-afterwards:
      target: Si paga prima o dopo?
      english: Do I pay first or afterwards?
      responses:
        - target: Prima lo scontrino, alla cassa.
          meaning: Get a receipt at the till first.
        - target: Dopo, con calma.
          meaning: Afterwards, no hurry.
    counter-table:
      speakerRole: staff
      target: Al banco o al tavolo?
      english: At the counter or at a table?
      responses:
        - target: Al banco, grazie.
          meaning: At the counter, thanks.
        - target: Ci sediamo fuori.
          meaning: We’ll sit outside.
    cost-more-table:
      target: Al tavolo costa di più?
      english: Does it cost more at a table?
      responses:
        - target: Sì, c’è il servizio.
          meaning: Yes, there’s a service charge.
        - target: No, il prezzo è uguale.
          meaning: No, the price is the same.
    come-take-order:
      target: Passate voi a prendere l’ordine?
      english: Will you come and take our order?
      responses:
        - target: Sedetevi, arrivo.
          meaning: Sit down, I’m coming.
        - target: No, si ordina al banco.
          meaning: No, you order at the counter.
    chair-free:
      intent: ask_seat_free
      target: È libera questa sedia?
      english: Is this chair free?
      responses:
        - target: La prenda pure.
          meaning: Go ahead and take it.
        - target: No, aspetto un’amica.
          meaning: No, I’m waiting for a friend.
    ask-order-at-counter:
      intent: ask_order_at_counter
      target: Si ordina al banco?
      english: Do I order at the counter?
      responses:
        - target: Sì, dica pure.
          meaning: Yes, go ahead.
        - target: No, si sieda, passo io.
          meaning: No, sit down and I’ll come over.
  Coffee:
    what-make:
      speakerRole: staff
      target: Che cosa le preparo?
      english: What can I make you?
      responses:
        - target: Un caffè, grazie.
          meaning: An espresso, please.
        - target: Un attimo, sto decidendo.
          meaning: One moment, I’m deciding.
    an-espresso-please:
      intent: order_espresso
      target: Un caffè, per favore.
      english: An espresso, please.
      responses:
        - target: Normale?
          meaning: A regular one?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: Lungo, per favore.
              english: A long one, please.
            - target: Macchiato, per favore.
              english: With a dash of milk, please.
        - target: Ha fatto lo scontrino?
          meaning: Have you paid at the till?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, vado alla cassa.
              english: No, I’ll go to the till.
    cappuccino-croissant:
      target: Un cappuccino e un cornetto.
      english: A cappuccino and a croissant.
      responses:
        - target: Vuoto o alla crema?
          meaning: Plain or with custard?
          answers:
            - target: Vuoto, grazie.
              english: Plain, please.
            - target: Alla crema, grazie.
              english: With custard, please.
        - target: I cornetti sono finiti.
          meaning: We’re out of croissants.
    make-espresso-dash-milk:
      target: Mi fa un macchiato?
      english: Can you make me an espresso with a dash of milk?
      responses:
        - target: Caldo o freddo?
          meaning: Hot milk or cold?
          answers:
            - target: Caldo, grazie.
              english: Hot, please.
            - target: Freddo, grazie.
              english: Cold, please.
        - target: Il latte è lì sul banco.
          meaning: The milk is there on the counter.
    an-americano-please:
      intent: order_black_coffee
      target: Un americano, per favore.
      english: An americano, please.
      responses:
        - target: Con l’acqua calda a parte?
          meaning: With the hot water on the side?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, già nella tazza.
              english: No, in the cup.
        - target: Vuole anche del latte?
          meaning: Would you like milk too?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    milky-coffee:
      intent: order_milky_coffee
      target: Vorrei un caffellatte.
      english: I’d like a milky coffee.
      responses:
        - target: In tazza o nel bicchiere?
          meaning: In a cup or a glass?
          answers:
            - target: In tazza.
              english: In a cup.
            - target: Nel bicchiere.
              english: In a glass.
        - target: Chiaro o scuro?
          meaning: Weak or strong?
          answers:
            - target: Chiaro, grazie.
              english: Weak, please.
            - target: Scuro, grazie.
              english: Strong, please.
    double-espresso:
      target: Un caffè doppio, grazie.
      english: A double espresso, please.
      responses:
        - target: In tazza grande?
          meaning: In a large cup?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, in tazzina.
              english: No, in a small cup.
        - target: Lo conto come due, va bene?
          meaning: I’ll charge it as two, all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Allora uno normale.
              english: A single one, then.
    iced-coffee:
      intent: ask_iced_coffee
      target: Fate il caffè freddo?
      english: Do you do iced coffee?
      responses:
        - target: Sì, è già zuccherato.
          meaning: Yes, it’s already sweetened.
        - target: Le metto del ghiaccio a parte.
          meaning: I’ll give you some ice on the side.
    espresso-dash-spirits:
      target: Un caffè corretto, per favore.
      english: An espresso with a dash of spirits, please.
      responses:
        - target: Grappa o sambuca?
          meaning: Grappa or sambuca?
          answers:
            - target: Grappa, grazie.
              english: Grappa, please.
            - target: Sambuca, grazie.
              english: Sambuca, please.
        - target: Non serviamo alcolici.
          meaning: We don’t serve alcohol.
  How you like it:
    do-you-have-decaf:
      intent: ask_decaf
      target: Avete il decaffeinato?
      english: Do you have decaf?
      responses:
        - target: Sì, un deca in arrivo.
          meaning: Yes, one decaf coming up.
        - target: No, solo orzo.
          meaning: No, only barley coffee.
    oat-milk:
      intent: ask_oat_milk
      target: Avete il latte di avena?
      english: Do you have oat milk?
      responses:
        - target: Sì, con un piccolo supplemento.
          meaning: Yes, for a little extra.
        - target: Solo di soia.
          meaning: Only soya.
    make-nice-hot:
      target: Me lo fa bello caldo?
      english: Can you make it nice and hot?
      responses:
        - target: Bollente, attenzione.
          meaning: It’s scalding, careful.
        - target: Sì, ma viene meno schiuma.
          meaning: Yes, but there’ll be less foam.
    little-cocoa-top:
      speakerRole: staff
      target: Un po’ di cacao sopra?
      english: A little cocoa on top?
      responses:
        - target: Sì, volentieri.
          meaning: Yes, please.
        - target: No, va bene così.
          meaning: No, it’s fine as it is.
    make-take-away:
      intent: order_takeaway
      target: Me lo fa da portare via?
      english: Can you make it to take away?
      responses:
        - target: Le metto il coperchio?
          meaning: Shall I put a lid on?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
        - target: Ho finito i bicchieri di carta.
          meaning: I’ve run out of paper cups.
    order-for-here:
      intent: order_for_here
      target: Lo prendo qui, grazie.
      english: I’ll have it here, thanks.
      responses:
        - target: Si accomodi, glielo porto.
          meaning: Take a seat. I’ll bring it over.
        - target: Glielo metto sul banco.
          meaning: I’ll put it on the counter.
  Other drinks and food:
    tea-cold-milk-side:
      target: Un tè con latte freddo a parte.
      english: A tea with cold milk on the side.
      responses:
        - target: Nero o verde?
          meaning: Black or green?
          answers:
            - target: Nero, grazie.
              english: Black, please.
            - target: Verde, grazie.
              english: Green, please.
        - target: Scelga pure la bustina.
          meaning: Choose your tea bag.
    freshly-squeezed-orange-juice:
      intent: order_orange_juice
      target: Mi fa una spremuta d’arancia?
      english: Could I have a freshly squeezed orange juice?
      responses:
        - target: Piccola o grande?
          meaning: Small or large?
          answers:
            - target: Piccola, grazie.
              english: Small, please.
            - target: Grande, grazie.
              english: Large, please.
        - target: Ho solo il succo in bottiglia.
          meaning: I only have bottled juice.
    hot-chocolate:
      target: Una cioccolata calda, grazie.
      english: A hot chocolate, please.
      responses:
        - target: Con panna?
          meaning: With whipped cream?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
        - target: La facciamo solo d’inverno.
          meaning: We only make it in winter.
    may-glass-water:
      target: Posso avere un bicchiere d’acqua?
      english: May I have a glass of water?
      responses:
        - target: Naturale o frizzante?
          meaning: Still or sparkling?
          answers:
            - target: Naturale, grazie.
              english: Still, please.
            - target: Frizzante, grazie.
              english: Sparkling, please.
        - target: Va bene del rubinetto?
          meaning: Is tap water all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Preferisco in bottiglia.
              english: I’d prefer bottled.
    what-thats-savoury:
      target: Che cosa avete di salato?
      english: What do you have that’s savoury?
      responses:
        - target: Tramezzini e pizzette.
          meaning: Soft sandwiches and little pizzas.
        - target: Posso farle un toast.
          meaning: I can make you a ham and cheese toastie.
    whats-sandwich:
      target: Cosa c’è in quel tramezzino?
      english: What’s in that sandwich?
      responses:
        - target: Tonno e carciofini.
          meaning: Tuna and artichokes.
        - target: Prosciutto cotto e funghi.
          meaning: Cooked ham and mushrooms.
    shall-heat-up:
      speakerRole: staff
      target: Glielo scaldo?
      english: Shall I heat it up?
      responses:
        - target: Sì, appena un po’.
          meaning: Yes, just a little.
        - target: No, lo mangio freddo.
          meaning: No, I’ll eat it cold.
    take-pastry-cabinet:
      target: Posso prendere la brioche dalla vetrina?
      english: Can I take a pastry from the cabinet?
      responses:
        - target: Sì, usi il tovagliolino.
          meaning: Yes, use a napkin.
        - target: Gliela do io, quale vuole?
          meaning: I’ll get it. Which one?
          answers:
            - target: Questa qui.
              english: This one here.
            - target: Quella alla marmellata.
              english: The one with jam.
    order-tea:
      intent: order_tea
      target: Un tè caldo, per favore.
      english: A hot tea, please.
      responses:
        - target: Al latte o al limone?
          meaning: With milk or lemon?
          answers:
            - target: Al latte, grazie.
              english: With milk, please.
            - target: Al limone, grazie.
              english: With lemon, please.
            - target: Senza niente.
              english: Just as it is.
        - target: Le porto la scatola delle bustine.
          meaning: I’ll bring you the box of tea bags.
    order-ice-cream:
      intent: order_ice_cream
      target: Un cono con due gusti, per favore.
      english: Two scoops in a cone, please.
      responses:
        - target: Che gusti?
          meaning: Which flavours?
          answers:
            - target: Cioccolato e fragola.
              english: Chocolate and strawberry.
            - target: Questo e questo.
              english: This one and this one.
        - target: Abbiamo solo gelati confezionati.
          meaning: We only have wrapped ice creams.
  While you are there:
    wheres-sugar:
      target: Dov’è lo zucchero?
      english: Where’s the sugar?
      responses:
        - target: In fondo al banco.
          meaning: At the end of the counter.
        - target: Bianco o di canna?
          meaning: White or brown?
          answers:
            - target: Bianco, grazie.
              english: White, please.
            - target: Di canna, grazie.
              english: Brown, please.
    can-i-have-a-teaspoon:
      target: Mi dà un cucchiaino?
      english: Can I have a teaspoon?
      responses:
        - target: Eccolo, scusi.
          meaning: Here it is, sorry.
        - target: È sul piattino.
          meaning: It’s on the saucer.
    need-key-toilet:
      target: Serve la chiave per il bagno?
      english: Do I need a key for the toilet?
      responses:
        - target: Sì, è appesa lì.
          meaning: Yes, it’s hanging there.
        - target: No, è aperto.
          meaning: No, it’s open.
    may-charge-phone:
      intent: ask_charge_phone
      target: Posso caricare il telefono?
      english: May I charge my phone?
      responses:
        - target: C’è una presa sotto il tavolo.
          meaning: There’s a socket under the table.
        - target: Non ho prese libere.
          meaning: I have no free sockets.
    mind-if-use-laptop:
      target: Disturbo se uso il computer?
      english: Do you mind if I use my laptop?
      responses:
        - target: Faccia pure.
          meaning: Go ahead.
        - target: A pranzo ci servono i tavoli.
          meaning: We need the tables at lunchtime.
    may-clear:
      speakerRole: staff
      target: Posso portare via?
      english: May I clear these?
      responses:
        - target: Sì, abbiamo finito.
          meaning: Yes, we’ve finished.
        - target: Non ancora, grazie.
          meaning: Not yet, thanks.
    ask-wifi-password:
      intent: ask_wifi_password
      target: Mi dà la password del wifi?
      english: Could I have the Wi-Fi password?
      responses:
        - target: È su quel cartello.
          meaning: It’s on that sign.
        - target: Non abbiamo il wifi.
          meaning: We don’t have Wi-Fi.
    ask-warm-baby-bottle:
      intent: ask_warm_baby_bottle
      target: Mi può scaldare il biberon?
      english: Could you warm up my baby’s bottle?
      responses:
        - target: Certo, me lo dia.
          meaning: Of course, give it to me.
        - target: Le do dell’acqua calda.
          meaning: I’ll give you some hot water.
  Paying:
    what-did:
      speakerRole: staff
      target: Che cosa ha preso?
      english: What did you have?
      responses:
        - target: Un caffè e una pasta.
          meaning: An espresso and a pastry.
        - target: Due cappuccini.
          meaning: Two cappuccinos.
    how-much-owe:
      intent: ask_amount_owed
      target: Quanto le devo?
      english: How much do I owe you?
      responses:
        - target: Tre e venti.
          meaning: Three twenty.
        - target: Paghi pure alla cassa.
          meaning: Please pay at the till.
    pay-coffee-card:
      target: Posso pagare un caffè con la carta?
      english: Can I pay for a coffee by card?
      responses:
        - target: Certo, appoggi qui.
          meaning: Of course, tap here.
        - target: Il terminale non funziona.
          meaning: The card reader isn’t working.
    treat-pay-everything:
      answerInput: price
      target: Offro io, pago tutto insieme.
      english: It’s my treat, I’ll pay for everything.
      responses:
        - target: Allora sono nove e cinquanta.
          meaning: That’s nine fifty, then.
        - target: Ha già pagato la signora.
          meaning: The lady has already paid.
    twenty-cents:
      speakerRole: staff
      target: Ha venti centesimi?
      english: Do you have twenty cents?
      responses:
        - target: Sì, eccoli.
          meaning: Yes, here.
        - target: Non ho monete.
          meaning: I have no coins.
  Problems:
    sorry-still-waiting-cappuccino:
      target: Scusi, aspetto ancora il cappuccino.
      english: Sorry, I’m still waiting for my cappuccino.
      responses:
        - target: Lo sto facendo.
          meaning: I’m making it now.
        - target: Mi fa vedere lo scontrino?
          meaning: Can I see your receipt?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
    meant-milk-coffee:
      target: Volevo il latte con il caffè dentro.
      english: I meant milk with coffee in it.
      responses:
        - target: Ah, un latte macchiato!
          meaning: Ah, a latte macchiato!
        - target: Glielo aggiungo subito.
          meaning: I’ll add it right away.
    spilt-coffee-sorry:
      target: Ho rovesciato il caffè, mi dispiace.
      english: I’ve spilt my coffee, I’m sorry.
      responses:
        - target: Non fa niente, pulisco io.
          meaning: Never mind, I’ll clean up.
        - target: Gliene faccio un altro.
          meaning: I’ll make you another.
