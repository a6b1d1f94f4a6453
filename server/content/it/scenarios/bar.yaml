note: >-
  Early evening is aperitivo time, when a drink usually comes with snacks. Say “Buonasera” and ask whether to order at the table. Italians
  drink slowly and with food; meet people’s eyes when you say “Cin cin”.
sections:
  Arriving:
    room-drink:
      target: C’è posto per bere qualcosa?
      english: Is there room for a drink?
      responses:
        - target: Sì, quel tavolino.
          meaning: Yes, that little table.
        - target: Solo in piedi.
          meaning: Standing only.
    here-drinks-dinner:
      speakerRole: staff
      target: Siete qui per l’aperitivo o per cena?
      english: Are you here for drinks or dinner?
      responses:
        - target: Solo per bere.
          meaning: Just for a drink.
        - target: Mangiamo anche qualcosa.
          meaning: We’ll eat something too.
    when-aperitivo-start:
      answerInput: time
      target: A che ora inizia l’aperitivo?
      english: When does aperitivo start?
      responses:
        - target: Dalle sei in poi.
          meaning: From six onwards.
        - target: È appena finito.
          meaning: It’s just finished.
    two-more-friends-joining:
      target: Ci raggiungono altri due amici.
      english: Two more friends are joining us.
      responses:
        - target: Aggiungo due sedie.
          meaning: I’ll add two chairs.
        - target: Allora spostatevi là.
          meaning: Then move over there.
    entry-charge:
      answerInput: price
      target: Si paga l’ingresso?
      english: Is there an entry charge?
      responses:
        - target: Sì, con una consumazione inclusa.
          meaning: Yes, with one drink included.
        - target: No, è libero.
          meaning: No, it’s free.
    can-i-see-some-id:
      speakerRole: staff
      target: Mi fa vedere un documento?
      english: Can I see some ID?
      responses:
        - target: Ecco il passaporto.
          meaning: Here’s my passport.
        - target: L’ho lasciato in albergo.
          meaning: I left it at the hotel.
  Beer and wine:
    what-drinking:
      speakerRole: staff
      target: Cosa bevete?
      english: What are you drinking?
      responses:
        - target: Due birre, grazie.
          meaning: Two beers, please.
        - target: Possiamo vedere la lista?
          meaning: Can we see the list?
    order-beers:
      intent: order_beers
      target: '{beers}, per favore.'
      english: '{beers}, please.'
      slots: {beers: beer_count}
      responses:
        - target: Alla spina o in bottiglia?
          meaning: Draught or bottled?
          answers:
            - target: Alla spina.
              english: Draught.
            - target: In bottiglia.
              english: Bottled.
        - target: Subito.
          meaning: Right away.
    order-red-wine:
      intent: order_red_wine
      target: Un calice di rosso, per favore.
      english: A glass of red wine, please.
      responses:
        - target: Leggero o corposo?
          meaning: Light or full-bodied?
          answers:
            - target: Leggero, grazie.
              english: Light, please.
            - target: Corposo, grazie.
              english: Full-bodied, please.
        - target: Le porto quello della casa.
          meaning: I’ll bring you the house red.
    order-white-wine:
      intent: order_white_wine
      target: Un calice di bianco, per favore.
      english: A glass of white wine, please.
      responses:
        - target: Secco o fruttato?
          meaning: Dry or fruity?
          answers:
            - target: Secco, grazie.
              english: Dry, please.
            - target: Fruttato, grazie.
              english: Fruity, please.
        - target: Ne ho uno della zona.
          meaning: I have a local one.
    large-draught-beer-about:
      target: Una birra media alla spina.
      english: A large draught beer, about two-thirds of a pint.
      responses:
        - target: Chiara o rossa?
          meaning: Lager or amber?
          answers:
            - target: Chiara, grazie.
              english: Lager, please.
            - target: Rossa, grazie.
              english: Amber, please.
        - target: Solo in bottiglia.
          meaning: Bottles only.
    local-craft-beers:
      intent: ask_local_beer
      target: Avete birre artigianali della zona?
      english: Do you have local craft beers?
      responses:
        - target: Ne ho tre, vuole assaggiare?
          meaning: I have three. Want a taste?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: Faccia lei.
              english: I’ll leave it to you.
        - target: No, solo le classiche.
          meaning: No, just the usual ones.
    which-wines-glass:
      target: Che vini avete al calice?
      english: Which wines do you have by the glass?
      responses:
        - target: Bianco o rosso?
          meaning: White or red?
          answers:
            - target: Bianco.
              english: White.
            - target: Rosso.
              english: Red.
        - target: Tutti quelli sulla lavagna.
          meaning: All those on the board.
    dry-white:
      target: Un bianco secco, grazie.
      english: A dry white, please.
      responses:
        - target: Fermo o frizzante?
          meaning: Still or sparkling?
          answers:
            - target: Fermo, grazie.
              english: Still, please.
            - target: Frizzante, grazie.
              english: Sparkling, please.
        - target: Ho un ottimo vermentino.
          meaning: I have an excellent Vermentino.
    bottle-prosecco-four-glasses:
      target: Una bottiglia di prosecco con quattro bicchieri.
      english: A bottle of prosecco and four glasses.
      responses:
        - target: Cosa si festeggia?
          meaning: What’s the celebration?
          answers:
            - target: Un compleanno!
              english: A birthday!
            - target: Le vacanze!
              english: Our holiday!
        - target: Porto anche il ghiaccio.
          meaning: I’ll bring ice too.
  Drinks:
    a-spritz-please:
      target: Uno spritz, per favore.
      english: A spritz, please.
      responses:
        - target: Aperol o Campari?
          meaning: Aperol or Campari?
          answers:
            - target: Aperol, grazie.
              english: Aperol, please.
            - target: Campari, grazie.
              english: Campari, please.
        - target: Ci metto l’oliva?
          meaning: Shall I put an olive in?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    make-negroni:
      target: Mi fa un negroni?
      english: Can you make me a Negroni?
      responses:
        - target: Classico o sbagliato?
          meaning: Classic, or with sparkling wine instead of gin?
          answers:
            - target: Classico.
              english: Classic.
            - target: Sbagliato.
              english: With sparkling wine.
        - target: Ha un gin preferito?
          meaning: Do you have a favourite gin?
          answers:
            - target: Faccia lei.
              english: I’ll leave it to you.
            - target: Quello lì.
              english: That one there.
    something-less-bitter:
      target: Vorrei qualcosa di meno amaro.
      english: I’d like something less bitter.
      responses:
        - target: Le piace il sambuco?
          meaning: Do you like elderflower?
          answers:
            - target: Sì, proviamo.
              english: Yes, let’s try it.
            - target: Non molto.
              english: Not much.
        - target: Provi un Bellini.
          meaning: Try a Bellini.
    what-thats-alcohol-free:
      intent: ask_alcohol_free
      target: Cosa avete di analcolico?
      english: What do you have that’s alcohol-free?
      responses:
        - target: Chinotto, cedrata o un cocktail alla frutta.
          meaning: Bitter orange soda, citron soda or a fruit cocktail.
        - target: C’è la birra analcolica.
          meaning: There’s alcohol-free beer.
    make-weak:
      target: Me lo fa leggero?
      english: Can you make it weak?
      responses:
        - target: Metto più soda.
          meaning: I’ll add more soda.
        - target: Questo è forte per forza.
          meaning: This one is always strong.
    ice-neat:
      speakerRole: staff
      target: Con ghiaccio o liscio?
      english: With ice or neat?
      responses:
        - target: Con ghiaccio e limone.
          meaning: With ice and lemon.
        - target: Liscio, grazie.
          meaning: Neat, please.
    which-after-dinner-drink:
      target: Che digestivo mi consiglia?
      english: Which after-dinner drink do you recommend?
      responses:
        - target: Un amaro alle erbe.
          meaning: A herbal bitter.
        - target: Se lo vuole dolce, il limoncello.
          meaning: If you want it sweet, limoncello.
    whats-house-cocktail:
      target: Qual è il cocktail della casa?
      english: What’s the house cocktail?
      responses:
        - target: Gin, basilico e limone.
          meaning: Gin, basil and lemon.
        - target: Mi dica cosa le piace.
          meaning: Tell me what you like.
    bring-water-too:
      target: Ci porta anche dell’acqua?
      english: Could you bring some water too?
      responses:
        - target: Una caraffa va bene?
          meaning: Is a jug all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Meglio una bottiglia.
              english: A bottle would be better.
        - target: Piccola o da un litro?
          meaning: Small or a litre?
          answers:
            - target: Piccola, grazie.
              english: Small, please.
            - target: Da un litro.
              english: A litre.
    order-without-ice:
      intent: order_without_ice
      target: Senza ghiaccio, per favore.
      english: No ice, please.
      responses:
        - target: Va bene, è già fresco.
          meaning: All right, it’s already chilled.
        - target: Glielo rifaccio senza.
          meaning: I’ll make it again without.
  Snacks:
    nibbles-included:
      target: Gli stuzzichini sono compresi?
      english: Are the nibbles included?
      responses:
        - target: Sì, con la prima consumazione.
          meaning: Yes, with the first drink.
        - target: Solo olive e patatine.
          meaning: Only olives and crisps.
    how-buffet-work:
      target: Come funziona il buffet?
      english: How does the buffet work?
      responses:
        - target: Un piatto per ogni consumazione.
          meaning: One plate per drink.
        - target: Si serva quando vuole.
          meaning: Help yourself whenever you like.
    board-cured-meats-cheeses:
      target: Un tagliere di salumi e formaggi.
      english: A board of cured meats and cheeses.
      responses:
        - target: Per quante persone?
          meaning: For how many?
          answers:
            - target: Per {people}.
              english: For {people}.
              slots: {people: person_count}
            - target: Uno piccolo, solo per assaggiare.
              english: A small one, just to taste.
        - target: La cucina ha chiuso.
          meaning: The kitchen has closed.
    more-olives:
      target: Si possono avere altre olive?
      english: Could we have more olives?
      responses:
        - target: Ve le porto.
          meaning: I’ll bring some.
        - target: Finite, vanno bene i taralli?
          meaning: All gone. Are savoury biscuits OK?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    ask-bar-snacks:
      intent: ask_bar_snacks
      target: C’è qualcosa da mangiare?
      english: Is there anything to eat?
      responses:
        - target: Taglieri e panini.
          meaning: Sharing boards and sandwiches.
        - target: A quest’ora solo patatine.
          meaning: Only crisps at this hour.
  Staying on:
    another-round:
      speakerRole: staff
      target: Un altro giro?
      english: Another round?
      responses:
        - target: Sì, lo stesso di prima.
          meaning: Yes, the same again.
        - target: Per ora no, grazie.
          meaning: Not for now, thanks.
    take-glass-outside:
      target: Posso uscire con il bicchiere?
      english: Can I take my glass outside?
      responses:
        - target: Solo con quello di plastica.
          meaning: Only a plastic one.
        - target: Sì, ma resti qui davanti.
          meaning: Yes, but stay out front.
    where-smoke:
      intent: ask_smoking_area
      target: Dove si può fumare?
      english: Where can I smoke?
      responses:
        - target: Fuori, c’è il posacenere.
          meaning: Outside, there’s an ashtray.
        - target: Lontano dai tavoli.
          meaning: Away from the tables.
    showing-match:
      target: Fate vedere la partita?
      english: Are you showing the match?
      responses:
        - target: Sì, nella sala dietro.
          meaning: Yes, in the back room.
        - target: Non abbiamo la televisione.
          meaning: We don’t have a television.
    live-music-tonight:
      target: Stasera c’è musica dal vivo?
      english: Is there live music tonight?
      responses:
        - target: Iniziano alle dieci.
          meaning: They start at ten.
        - target: Solo il venerdì.
          meaning: Only on Fridays.
    lets-toast:
      target: Facciamo un brindisi!
      english: Let’s have a toast!
      responses:
        - target: Cin cin!
          meaning: Cheers!
        - target: Alla salute!
          meaning: To your health!
    were-closing-last-round:
      speakerRole: staff
      target: Stiamo chiudendo, ultimo giro.
      english: We’re closing. Last round.
      responses:
        - target: Allora un’ultima birra.
          meaning: One last beer, then.
        - target: Finiamo e andiamo.
          meaning: We’ll finish and go.
    make-toast:
      intent: make_toast
      target: Cin cin!
      english: Cheers!
      responses:
        - target: Salute!
          meaning: Your health!
        - target: Alla nostra!
          meaning: Here’s to us!
    order-same-again:
      intent: order_same_again
      target: Lo stesso di prima, per favore.
      english: The same again, please.
      responses:
        - target: Arriva subito.
          meaning: Coming right up.
        - target: Mi dispiace, stiamo chiudendo.
          meaning: I’m sorry, we’re closing.
  Paying and problems:
    pay-everything-end:
      target: Possiamo pagare tutto alla fine?
      english: Can we pay for everything at the end?
      responses:
        - target: Sì, segno tutto sul vostro conto.
          meaning: Yes, I’ll put it all on your tab.
        - target: No, si paga ogni volta.
          meaning: No, you pay each time.
    paying-round:
      intent: offer_round
      answerInput: price
      target: Questo giro lo pago io.
      english: I’m paying for this round.
      responses:
        - target: Sono ventiquattro in tutto.
          meaning: That’s twenty-four altogether.
        - target: Carta o contanti?
          meaning: Card or cash?
          answers:
            - target: Con la carta.
              english: By card.
            - target: In contanti.
              english: In cash.
    had-three-not-four:
      target: Ne abbiamo presi tre, non quattro.
      english: We had three, not four.
      responses:
        - target: Scusate, ne tolgo uno.
          meaning: Sorry, I’ll take one off.
        - target: Ricontrollo la comanda.
          meaning: I’ll check the order again.
    wine-corked:
      target: Questo vino sa di tappo.
      english: This wine is corked.
      responses:
        - target: Ne apro un’altra bottiglia.
          meaning: I’ll open another bottle.
        - target: Mi faccia sentire.
          meaning: Let me try it.
    person-bothering:
      intent: report_harassment
      target: Quella persona mi sta importunando. Mi può aiutare?
      english: That person is harassing me. Can you help?
      responses:
        - target: Resti qui, ci penso io.
          meaning: Stay here, I’ll deal with it.
        - target: Chiamo la sicurezza.
          meaning: I’ll call security.
    think-drink-been-spiked:
      intent: report_spiked_drink
      target: Credo che mi abbiano messo qualcosa nel bicchiere.
      english: I think my drink has been spiked.
      responses:
        - target: Non beva, chiamo un’ambulanza.
          meaning: Don’t drink it. I’m calling an ambulance.
        - target: Si sieda, resto con lei.
          meaning: Sit down, I’ll stay with you.
    found-jacket:
      target: Avete trovato una giacca?
      english: Have you found a jacket?
      responses:
        - target: Di che colore?
          meaning: What colour?
          answers:
            - target: È di colore {colour}.
              english: It’s {colour}.
              slots: {colour: colour=black}
            - target: Le mostro una foto.
              english: I’ll show you a photo.
        - target: No, ripassi domani.
          meaning: No, come back tomorrow.
    where-people-go-afterwards:
      target: Dove si va dopo, qui in zona?
      english: Where do people go afterwards round here?
      responses:
        - target: Tutti in piazza.
          meaning: Everyone goes to the square.
        - target: A quest’ora è tutto chiuso.
          meaning: Everything’s shut at this hour.
    call-taxi:
      target: Ci chiama un taxi?
      english: Could you call us a taxi?
      responses:
        - target: Arriva tra dieci minuti.
          meaning: It’ll be here in ten minutes.
        - target: Fate prima al posteggio.
          meaning: The rank will be quicker.
