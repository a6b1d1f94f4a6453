note: >-
  An Italian café is called a “bar”, and “un caffè” is an espresso. Say “Buongiorno” as you enter; in busy places you
  pay first and show the receipt at the counter. Table service often costs more than standing.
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
      target: È libera questa sedia?
      english: Is this chair free?
      responses:
        - target: La prenda pure.
          meaning: Go ahead and take it.
        - target: No, aspetto un’amica.
          meaning: No, I’m waiting for a friend.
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
      target: Un caffè, per favore.
      english: An espresso, please.
      responses:
        - target: Normale?
          meaning: A regular one?
        - target: Ha fatto lo scontrino?
          meaning: Have you paid at the till?
    cappuccino-croissant:
      target: Un cappuccino e un cornetto.
      english: A cappuccino and a croissant.
      responses:
        - target: Vuoto o alla crema?
          meaning: Plain or with custard?
        - target: I cornetti sono finiti.
          meaning: We’re out of croissants.
    make-espresso-dash-milk:
      target: Mi fa un macchiato?
      english: Can you make me an espresso with a dash of milk?
      responses:
        - target: Caldo o freddo?
          meaning: Hot milk or cold?
        - target: Il latte è lì sul banco.
          meaning: The milk is there on the counter.
    an-americano-please:
      target: Un americano, per favore.
      english: An americano, please.
      responses:
        - target: Con l’acqua calda a parte?
          meaning: With the hot water on the side?
        - target: Vuole anche del latte?
          meaning: Would you like milk too?
    milky-coffee:
      target: Vorrei un caffellatte.
      english: I’d like a milky coffee.
      responses:
        - target: In tazza o nel bicchiere?
          meaning: In a cup or a glass?
        - target: Chiaro o scuro?
          meaning: Weak or strong?
    do-you-have-decaf:
      target: Avete il decaffeinato?
      english: Do you have decaf?
      responses:
        - target: Sì, un deca in arrivo.
          meaning: Yes, one decaf coming up.
        - target: No, solo orzo.
          meaning: No, only barley coffee.
    double-espresso:
      target: Un caffè doppio, grazie.
      english: A double espresso, please.
      responses:
        - target: In tazza grande?
          meaning: In a large cup?
        - target: Lo conto come due, va bene?
          meaning: I’ll charge it as two, all right?
    make-nice-hot:
      target: Me lo fa bello caldo?
      english: Can you make it nice and hot?
      responses:
        - target: Bollente, attenzione.
          meaning: It’s scalding, careful.
        - target: Sì, ma viene meno schiuma.
          meaning: Yes, but there’ll be less foam.
    oat-milk:
      target: Avete il latte di avena?
      english: Do you have oat milk?
      responses:
        - target: Sì, con un piccolo supplemento.
          meaning: Yes, for a little extra.
        - target: Solo di soia.
          meaning: Only soya.
    little-cocoa-top:
      speakerRole: staff
      target: Un po’ di cacao sopra?
      english: A little cocoa on top?
      responses:
        - target: Sì, volentieri.
          meaning: Yes, please.
        - target: No, va bene così.
          meaning: No, it’s fine as it is.
    iced-coffee:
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
        - target: Non serviamo alcolici.
          meaning: We don’t serve alcohol.
  Other drinks and food:
    tea-cold-milk-side:
      target: Un tè con latte freddo a parte.
      english: A tea with cold milk on the side.
      responses:
        - target: Nero o verde?
          meaning: Black or green?
        - target: Scelga pure la bustina.
          meaning: Choose your tea bag.
    freshly-squeezed-orange-juice:
      target: Mi fa una spremuta d’arancia?
      english: Could I have a freshly squeezed orange juice?
      responses:
        - target: Piccola o grande?
          meaning: Small or large?
        - target: Ho solo il succo in bottiglia.
          meaning: I only have bottled juice.
    hot-chocolate:
      target: Una cioccolata calda, grazie.
      english: A hot chocolate, please.
      responses:
        - target: Con panna?
          meaning: With whipped cream?
        - target: La facciamo solo d’inverno.
          meaning: We only make it in winter.
    may-glass-water:
      target: Posso avere un bicchiere d’acqua?
      english: May I have a glass of water?
      responses:
        - target: Naturale o frizzante?
          meaning: Still or sparkling?
        - target: Va bene del rubinetto?
          meaning: Is tap water all right?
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
    make-take-away:
      target: Me lo fa da portare via?
      english: Can you make it to take away?
      responses:
        - target: Le metto il coperchio?
          meaning: Shall I put a lid on?
        - target: Ho finito i bicchieri di carta.
          meaning: I’ve run out of paper cups.
  While you are there:
    wheres-sugar:
      target: Dov’è lo zucchero?
      english: Where’s the sugar?
      responses:
        - target: In fondo al banco.
          meaning: At the end of the counter.
        - target: Bianco o di canna?
          meaning: White or brown?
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
      target: Quanto le devo?
      english: How much do I owe you?
      responses:
        - target: Tre euro e venti.
          meaning: Three euros twenty.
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
      target: Offro io, pago tutto insieme.
      english: It’s my treat, I’ll pay for everything.
      responses:
        - target: Allora sono nove euro.
          meaning: That’s nine euros, then.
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
