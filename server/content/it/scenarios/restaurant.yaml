note: >-
  Greet the staff and wait to be seated. You need not order every course, and a cover charge, the “coperto”, is common.
  The bill only comes when you ask, and tipping is optional.
sections:
  Arriving:
    have-you-booked:
      speakerRole: staff
      target: Avete prenotato?
      english: Have you booked?
      responses:
        - target: Sì, ecco la conferma.
          meaning: Yes, here’s the confirmation.
        - target: No, c’è posto?
          meaning: No, is there room?
    how-many:
      speakerRole: staff
      target: In quanti siete?
      english: How many of you are there?
      responses:
        - target: Siamo in quattro.
          meaning: There are four of us.
        - target: Solo io.
          meaning: Just me.
    table-two:
      target: Avete un tavolo per due?
      english: Do you have a table for two?
      responses:
        - target: Dentro o fuori?
          meaning: Inside or outside?
        - target: Siamo al completo.
          meaning: We’re full.
        - target: Tra venti minuti.
          meaning: In twenty minutes.
    book-eight-tonight:
      target: Vorrei prenotare per stasera alle otto.
      english: I’d like to book for eight tonight.
      responses:
        - target: A che nome?
          meaning: In what name?
        - target: Ho posto solo alle nove e mezza.
          meaning: I only have space at half past nine.
    kitchen-still-open:
      target: La cucina è ancora aperta?
      english: Is the kitchen still open?
      responses:
        - target: Sì, se ordinate subito.
          meaning: Yes, if you order straight away.
        - target: Riapre alle sette.
          meaning: It reopens at seven.
    eat-outside:
      target: Possiamo mangiare all’aperto?
      english: Can we eat outside?
      responses:
        - target: Ve lo preparo subito.
          meaning: I’ll lay a table right away.
        - target: Fuori è tutto prenotato.
          meaning: Everything outside is booked.
    high-chair:
      target: Avete un seggiolone?
      english: Do you have a high chair?
      responses:
        - target: Lo porto subito.
          meaning: I’ll bring it now.
        - target: No, ma ho un cuscino.
          meaning: No, but I have a cushion.
  Ordering:
    menu-english:
      target: C’è un menù in inglese?
      english: Is there a menu in English?
      responses:
        - target: È sul retro.
          meaning: It’s on the back.
        - target: No, ve lo spiego io.
          meaning: No, I’ll explain it to you.
    what-get-drink-meanwhile:
      speakerRole: staff
      target: Intanto cosa vi porto da bere?
      english: What can I get you to drink meanwhile?
      responses:
        - target: Una bottiglia di naturale.
          meaning: A bottle of still water.
        - target: Acqua frizzante e la carta dei vini.
          meaning: Sparkling water and the wine list.
    half-litre-house-red:
      target: Mezzo litro di rosso della casa.
      english: Half a litre of house red.
      responses:
        - target: Quanti bicchieri?
          meaning: How many glasses?
        - target: Abbiamo solo bottiglie.
          meaning: We only have bottles.
    would-you-like-to-order:
      speakerRole: staff
      target: Volete ordinare?
      english: Would you like to order?
      responses:
        - target: Sì, abbiamo scelto.
          meaning: Yes, we’ve chosen.
        - target: Ancora due minuti.
          meaning: Two more minutes.
    what-todays-specials:
      target: Quali sono i piatti del giorno?
      english: What are today’s specials?
      responses:
        - target: Pasta e ceci o arrosto di vitello.
          meaning: Pasta with chickpeas, or roast veal.
        - target: Sono sulla lavagna.
          meaning: They’re on the blackboard.
    what-local-dish-recommend:
      target: Cosa ci consiglia di tipico?
      english: What local dish do you recommend?
      responses:
        - target: I ravioli, li facciamo noi.
          meaning: The ravioli, we make them ourselves.
        - target: Preferite carne o pesce?
          meaning: Do you prefer meat or fish?
    set-lunch:
      target: A pranzo c’è un menù fisso?
      english: Is there a set lunch?
      responses:
        - target: Primo, secondo e acqua.
          meaning: Pasta course, main course and water.
        - target: Solo nei giorni feriali.
          meaning: Only on weekdays.
    mixed-starter-share:
      target: Un antipasto misto da dividere.
      english: One mixed starter to share.
      responses:
        - target: Di terra o di mare?
          meaning: Meats and cheeses, or seafood?
        - target: Vi porto due piattini.
          meaning: I’ll bring two small plates.
    just-pasta-course:
      target: Prendo solo un primo.
      english: I’ll just have a pasta course.
      responses:
        - target: Lo porto con gli antipasti?
          meaning: Shall I bring it with the starters?
        - target: Va bene, quale?
          meaning: Fine, which one?
    side-dish-included:
      target: Il contorno è compreso?
      english: Is a side dish included?
      responses:
        - target: No, si ordina a parte.
          meaning: No, it’s ordered separately.
        - target: Sì, è servito con le patate.
          meaning: Yes, it comes with potatoes.
    how-meat:
      speakerRole: staff
      target: Come la vuole la carne?
      english: How would you like the meat?
      responses:
        - target: Al sangue.
          meaning: Rare.
        - target: Cottura media.
          meaning: Medium.
        - target: Ben cotta.
          meaning: Well done.
    fish-priced-weight:
      target: Il prezzo del pesce è a peso?
      english: Is the fish priced by weight?
      responses:
        - target: Sì, sei euro l’etto.
          meaning: Yes, six euros per hundred grams.
        - target: No, a porzione.
          meaning: No, per portion.
    very-spicy:
      target: È molto piccante?
      english: Is it very spicy?
      responses:
        - target: Appena un po’.
          meaning: Only slightly.
        - target: Sì, c’è parecchio peperoncino.
          meaning: Yes, there’s a lot of chilli.
    half-portions-children:
      target: Fate mezze porzioni per i bambini?
      english: Do you do half portions for children?
      responses:
        - target: Sì, al pomodoro o in bianco?
          meaning: Yes, with tomato sauce or plain?
        - target: No, ma potete dividerne una.
          meaning: No, but you can share one.
    without-garlic:
      target: Si può avere senza aglio?
      english: Can I have it without garlic?
      responses:
        - target: Lo dico in cucina.
          meaning: I’ll tell the kitchen.
        - target: No, il sugo è già pronto.
          meaning: No, the sauce is already made.
    bring-everything-together:
      target: Può portare tutto insieme?
      english: Can you bring everything together?
      responses:
        - target: Certo, primi e secondi insieme.
          meaning: Of course, pasta and mains together.
        - target: La carne richiede più tempo.
          meaning: The meat takes longer.
  During the meal:
    more-bread:
      target: Ci porta ancora un po’ di pane?
      english: Could we have some more bread?
      responses:
        - target: Arriva subito.
          meaning: Coming right up.
        - target: Va bene la focaccia?
          meaning: Is focaccia all right?
    may-oil-vinegar:
      target: Posso avere olio e aceto?
      english: May I have oil and vinegar?
      responses:
        - target: Balsamico o di vino?
          meaning: Balsamic or wine vinegar?
        - target: Ecco, anche il sale.
          meaning: Here you are, salt too.
    dropped-fork:
      target: Mi è caduta la forchetta.
      english: I’ve dropped my fork.
      responses:
        - target: Gliela cambio.
          meaning: I’ll replace it.
        - target: Lasci, faccio io.
          meaning: Leave it, I’ll get it.
    everything-all-right:
      speakerRole: staff
      target: Tutto bene?
      english: Is everything all right?
      responses:
        - target: Tutto buonissimo.
          meaning: It’s all delicious.
        - target: È un po’ salato.
          meaning: It’s a bit salty.
    which-desserts-make-yourselves:
      target: Quali dolci fate voi?
      english: Which desserts do you make yourselves?
      responses:
        - target: Tiramisù e panna cotta.
          meaning: Tiramisu and panna cotta.
        - target: Oggi solo la crostata.
          meaning: Only the tart today.
    coffee-herbal-liqueur:
      speakerRole: staff
      target: Caffè, un amaro?
      english: Coffee, or a herbal liqueur?
      responses:
        - target: Due caffè, grazie.
          meaning: Two espressos, please.
        - target: Siamo a posto così.
          meaning: We’re fine, thanks.
    take-leftovers-away:
      target: Posso portare via quello che è rimasto?
      english: Can I take the leftovers away?
      responses:
        - target: Le preparo una vaschetta.
          meaning: I’ll box them up.
        - target: Anche il vino?
          meaning: The wine too?
  Problems:
    didnt-order:
      target: Non ho ordinato questo.
      english: I didn’t order this.
      responses:
        - target: Scusi, è dell’altro tavolo.
          meaning: Sorry, it’s for the other table.
        - target: Cosa aveva chiesto?
          meaning: What did you ask for?
    were-still-missing-dish:
      target: Manca ancora un piatto.
      english: We’re still missing one dish.
      responses:
        - target: Sta uscendo.
          meaning: It’s on its way out.
        - target: Controllo in cucina.
          meaning: I’ll check with the kitchen.
    cold-heat-up:
      target: È freddo, me lo può scaldare?
      english: It’s cold. Could you heat it up?
      responses:
        - target: Glielo faccio rifare.
          meaning: I’ll have it made again.
        - target: Questo piatto si serve freddo.
          meaning: This dish is served cold.
    were-hurry-whats-quick:
      target: Abbiamo fretta, cosa c’è di veloce?
      english: We’re in a hurry. What’s quick?
      responses:
        - target: Le lasagne sono pronte.
          meaning: The lasagne is ready.
        - target: Ci vuole comunque mezz’ora.
          meaning: It’ll be half an hour whatever you have.
  Paying:
    the-bill-please:
      target: Il conto, per favore.
      english: The bill, please.
      responses:
        - target: Ve lo porto subito.
          meaning: I’ll bring it right away.
        - target: Si paga alla cassa.
          meaning: You pay at the till.
    how-much-cover-charge:
      target: Quant’è il coperto?
      english: How much is the cover charge?
      responses:
        - target: Due euro a persona.
          meaning: Two euros each.
        - target: Da noi non si paga.
          meaning: We don’t charge one.
    service-included:
      target: Il servizio è incluso?
      english: Is service included?
      responses:
        - target: Sì, la mancia è libera.
          meaning: Yes, tipping is up to you.
        - target: È il dieci per cento, già nel totale.
          meaning: It’s ten per cent, already in the total.
    pay-separately:
      target: Possiamo pagare separatamente?
      english: Can we pay separately?
      responses:
        - target: Divido in parti uguali?
          meaning: Shall I split it equally?
        - target: Facciamo un solo conto per tavolo.
          meaning: We do one bill per table.
    think-theres-mistake-bill:
      target: Credo ci sia un errore nel conto.
      english: I think there’s a mistake in the bill.
      responses:
        - target: Ha ragione, lo correggo.
          meaning: You’re right, I’ll correct it.
        - target: Quello è il coperto.
          meaning: That’s the cover charge.
    leave-tip-card:
      target: Posso lasciare la mancia con la carta?
      english: Can I leave a tip by card?
      responses:
        - target: Sì, quanto aggiungo?
          meaning: Yes, how much shall I add?
        - target: Meglio in contanti, grazie.
          meaning: Cash is better, thank you.
    compliments-chef:
      target: Complimenti al cuoco!
      english: Compliments to the chef!
      responses:
        - target: Grazie, riferirò.
          meaning: Thank you, I’ll pass that on.
        - target: Tornate a trovarci!
          meaning: Come and see us again!
