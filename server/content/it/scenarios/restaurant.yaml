note: >-
  Greet the staff and wait to be seated. You need not order every course. The bill only comes when you ask, and tipping is optional.
countryNotes:
  - countryCodes: [IT]
    text: >-
      A cover charge, the “coperto”, is common. Many places serve only bottled water.
  - countryCodes: [CH]
    text: >-
      Service is included in the prices; locals just round up. Tap water may be charged for. A booking is a “riservazione”, and a “grotto”
      is a rustic inn.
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
        - target: Siamo in {count}.
          meaning: There are {count} of us.
          slots: {count: group_size=4}
        - target: Solo io.
          meaning: Just me.
    table-two:
      intent: ask_table
      target: Avete un tavolo per {count}?
      english: Do you have a table for {count}?
      slots: {count: number}
      responses:
        - target: Dentro o fuori?
          meaning: Inside or outside?
          answers:
            - target: Dentro, grazie.
              english: Inside, please.
            - target: Fuori, grazie.
              english: Outside, please.
        - target: Siamo al completo.
          meaning: We’re full.
        - target: Tra venti minuti.
          meaning: In twenty minutes.
    book-table:
      intent: book_table
      target: Vorrei prenotare per {people} {day} {time}.
      english: I’d like to book for {people} {day} {time}.
      slots: {people: person_count, day: on_day=today, time: at_time=20:00}
      responses:
        - target: A che nome?
          meaning: In what name?
          answers:
            - target: A nome {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Glielo scrivo.
              english: I’ll write it down for you.
        - target: A quell’ora siamo pieni.
          meaning: We’re full at that time.
    book-eight-tonight:
      target: Vorrei prenotare per stasera alle otto.
      english: I’d like to book for eight tonight.
      responses:
        - target: A che nome?
          meaning: In what name?
          answers:
            - target: A nome {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Glielo scrivo.
              english: I’ll write it down for you.
        - target: Ho posto solo alle nove e mezza.
          meaning: I only have space at half past nine.
    kitchen-still-open:
      intent: ask_kitchen_open
      target: La cucina è ancora aperta?
      english: Is the kitchen still open?
      responses:
        - target: Sì, se ordinate subito.
          meaning: Yes, if you order straight away.
        - target: Riapre alle sette.
          meaning: It reopens at seven.
    eat-outside:
      intent: ask_sit_outside
      target: Possiamo mangiare all’aperto?
      english: Can we eat outside?
      responses:
        - target: Ve lo preparo subito.
          meaning: I’ll lay a table right away.
        - target: Fuori è tutto prenotato.
          meaning: Everything outside is booked.
    high-chair:
      intent: ask_high_chair
      target: Avete un seggiolone?
      english: Do you have a high chair?
      responses:
        - target: Lo porto subito.
          meaning: I’ll bring it now.
        - target: No, ma ho un cuscino.
          meaning: No, but I have a cushion.
    state-table-booking:
      intent: state_table_booking
      target: Ho prenotato un tavolo a nome {name}.
      english: I’ve booked a table in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Prego, da questa parte.
          meaning: This way, please.
        - target: Il tavolo è pronto tra cinque minuti.
          meaning: The table will be ready in five minutes.
    ask-wheelchair-table:
      intent: ask_wheelchair_table
      target: Avete un tavolo con spazio per una sedia a rotelle?
      english: Do you have a table with room for a wheelchair?
      responses:
        - target: Sì, tolgo una sedia.
          meaning: Yes, I’ll take a chair away.
        - target: Solo fuori, dentro ci sono i gradini.
          meaning: Only outside. There are steps inside.
    state-dining-alone:
      intent: state_dining_alone
      target: Sono da solo.
      feminineForm: Sono da sola.
      english: It’s just me.
      responses:
        - target: Prego, da questa parte.
          meaning: This way, please.
        - target: Va bene questo tavolino?
          meaning: Is this small table all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Ne preferirei un altro.
              english: I’d prefer another one.
  The menu:
    ask-menu:
      intent: ask_menu
      target: Il menù, per favore.
      english: The menu, please.
      responses:
        - target: Eccolo.
          meaning: Here it is.
        - target: Inquadri il codice sul tavolo.
          meaning: Scan the code on the table.
    menu-english:
      intent: ask_english_menu
      target: C’è un menù in inglese?
      english: Is there a menu in English?
      responses:
        - target: È sul retro.
          meaning: It’s on the back.
        - target: No, ve lo spiego io.
          meaning: No, I’ll explain it to you.
    what-todays-specials:
      target: Quali sono i piatti del giorno?
      english: What are today’s specials?
      responses:
        - target: Pasta e ceci o arrosto di vitello.
          meaning: Pasta with chickpeas, or roast veal.
        - target: Sono sulla lavagna.
          meaning: They’re on the blackboard.
    what-local-dish-recommend:
      intent: ask_recommendation
      target: Cosa ci consiglia di tipico?
      english: What local dish do you recommend?
      responses:
        - target: I ravioli, li facciamo noi.
          meaning: The ravioli, we make them ourselves.
        - target: Preferite carne o pesce?
          meaning: Do you prefer meat or fish?
          answers:
            - target: Carne.
              english: Meat.
            - target: Pesce.
              english: Fish.
            - target: Qualcosa di vegetariano.
              english: Something vegetarian.
    set-lunch:
      intent: ask_set_menu
      target: A pranzo c’è un menù fisso?
      english: Is there a set lunch?
      responses:
        - target: Primo, secondo e acqua.
          meaning: Pasta course, main course and water.
        - target: Solo nei giorni feriali.
          meaning: Only on weekdays.
    side-dish-included:
      target: Il contorno è compreso?
      english: Is a side dish included?
      responses:
        - target: No, si ordina a parte.
          meaning: No, it’s ordered separately.
        - target: Sì, è servito con le patate.
          meaning: Yes, it comes with potatoes.
    fish-priced-weight:
      answerInput: price
      target: Il prezzo del pesce è a peso?
      english: Is the fish priced by weight?
      responses:
        - target: Sì, il prezzo è all’etto.
          meaning: Yes, the price is per hundred grams.
        - target: No, a porzione.
          meaning: No, per portion.
    very-spicy:
      intent: ask_dish_spicy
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
          answers:
            - target: Al pomodoro, grazie.
              english: With tomato sauce, please.
            - target: In bianco, grazie.
              english: Plain, please.
        - target: No, ma potete dividerne una.
          meaning: No, but you can share one.
    ask-plain-child-dish:
      intent: ask_plain_child_dish
      target: Potete fare qualcosa di semplice per il bambino?
      english: Could you make something plain for my child?
      responses:
        - target: Va bene una pasta in bianco?
          meaning: Is plain pasta all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Meglio al pomodoro.
              english: Tomato sauce would be better.
        - target: Possiamo fare una cotoletta con le patatine.
          meaning: We can do a breaded cutlet with chips.
  Drinks:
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
          answers:
            - target: '{count}, grazie.'
              english: '{count}, please.'
              slots: {count: number}
            - target: Uno a testa.
              english: One each.
        - target: Abbiamo solo bottiglie.
          meaning: We only have bottles.
    order-bottled-water:
      intent: order_bottled_water
      target: Una bottiglia d’acqua naturale, per favore.
      english: A bottle of still water, please.
      responses:
        - target: Fresca o a temperatura ambiente?
          meaning: Chilled or at room temperature?
          answers:
            - target: Fresca, grazie.
              english: Chilled, please.
            - target: A temperatura ambiente.
              english: At room temperature.
        - target: La porto subito.
          meaning: I’ll bring it right away.
    ask-tap-water:
      intent: ask_tap_water
      target: Dell’acqua del rubinetto, per favore.
      english: Some tap water, please.
      responses:
        - target: Le porto una caraffa.
          meaning: I’ll bring you a jug.
        - target: Serviamo solo acqua in bottiglia.
          meaning: We only serve bottled water.
  Ordering:
    would-you-like-to-order:
      speakerRole: staff
      target: Volete ordinare?
      english: Would you like to order?
      responses:
        - target: Sì, abbiamo scelto.
          meaning: Yes, we’ve chosen.
        - target: Ancora due minuti.
          meaning: Two more minutes.
    mixed-starter-share:
      target: Un antipasto misto da dividere.
      english: One mixed starter to share.
      responses:
        - target: Di terra o di mare?
          meaning: Meats and cheeses, or seafood?
          answers:
            - target: Di terra.
              english: Meats and cheeses.
            - target: Di mare.
              english: Seafood.
        - target: Vi porto due piattini.
          meaning: I’ll bring two small plates.
    just-pasta-course:
      target: Prendo solo un primo.
      english: I’ll just have a pasta course.
      responses:
        - target: Lo porto con gli antipasti?
          meaning: Shall I bring it with the starters?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, con i secondi.
              english: No, with the main courses.
        - target: Va bene, quale?
          meaning: Fine, which one?
          answers:
            - target: Questo qui.
              english: This one here.
            - target: Quale mi consiglia?
              english: Which do you recommend?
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
    without-garlic:
      intent: order_without_food
      target: Si può avere senza {food}?
      english: Can I have it without {food}?
      slots: {food: food=garlic}
      responses:
        - target: Lo dico in cucina.
          meaning: I’ll tell the kitchen.
        - target: No, è già dentro.
          meaning: No, it’s already in it.
    bring-everything-together:
      target: Può portare tutto insieme?
      english: Can you bring everything together?
      responses:
        - target: Certo, primi e secondi insieme.
          meaning: Of course, pasta and mains together.
        - target: La carne richiede più tempo.
          meaning: The meat takes longer.
    order-dish:
      intent: order_dish
      target: Per me {dish}, grazie.
      english: '{dish} for me, please.'
      slots: {dish: dish}
      responses:
        - target: Benissimo. E poi?
          meaning: Very good. Anything else?
          answers:
            - target: Basta così, grazie.
              english: That’s all, thanks.
            - target: Anche questo.
              english: This as well.
        - target: Mi dispiace, oggi non ne abbiamo.
          meaning: I’m sorry, we don’t have any today.
    order-pointed-dish:
      target: Prendo questo, grazie.
      english: I’ll have this one, please.
      responses:
        - target: Ottima scelta.
          meaning: An excellent choice.
        - target: Purtroppo è finito.
          meaning: We’ve run out, I’m afraid.
    order-meat-well-done:
      intent: order_meat_well_done
      target: Ben cotta, per favore.
      english: Well done, please.
      responses:
        - target: Va bene, ci vuole un po’ di più.
          meaning: All right, it takes a little longer.
        - target: Questo taglio lo facciamo solo al sangue.
          meaning: We only serve this cut rare.
    order-meat-medium-rare:
      intent: order_meat_medium_rare
      target: Cottura media, tendente al sangue, per favore.
      english: Medium rare, please.
      responses:
        - target: Perfetto, rosata al centro.
          meaning: Perfect, pink in the middle.
        - target: Lo dico al cuoco.
          meaning: I’ll tell the chef.
    order-to-share:
      intent: order_to_share
      target: Questo vorremmo dividerlo.
      english: We’d like to share this.
      responses:
        - target: Lo metto al centro.
          meaning: I’ll put it in the middle.
        - target: Lo faccio dividere in cucina.
          meaning: I’ll have it split in the kitchen.
    ask-more-time-to-order:
      intent: ask_more_time_to_order
      target: Ci serve ancora qualche minuto.
      english: We need a few more minutes.
      responses:
        - target: Certo, fate con calma.
          meaning: Of course, take your time.
        - target: Intanto vi porto dell’acqua?
          meaning: Shall I bring you some water in the meantime?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
  Special requests:
    ask-sauce-on-side:
      intent: ask_sauce_on_side
      target: Posso avere la salsa a parte?
      english: Could I have the sauce on the side?
      responses:
        - target: Certo, gliela porto a parte.
          meaning: Of course, I’ll serve it separately.
        - target: Mi dispiace, è già cotto nella salsa.
          meaning: Sorry, it’s already cooked in the sauce.
    ask-little-salt:
      intent: ask_little_salt
      target: Con pochissimo sale, per favore.
      english: With very little salt, please.
      responses:
        - target: Va bene, lo dico in cucina.
          meaning: All right, I’ll tell the kitchen.
        - target: Questo è già salato, meglio qualcosa alla griglia.
          meaning: This dish is already salted; something grilled would be better.
    order-plain-pasta:
      intent: order_plain_pasta
      target: Pasta o riso in bianco, senza sugo, per favore.
      english: Plain pasta or rice, with no sauce, please.
      responses:
        - target: Con olio o con burro?
          meaning: With oil or with butter?
          answers:
            - target: Con olio.
              english: With oil.
            - target: Con burro.
              english: With butter.
            - target: Senza niente, neanche il formaggio.
              english: With nothing on it, not even cheese.
        - target: Il riso non c’è, le faccio la pasta.
          meaning: There’s no rice; I’ll make you pasta.
    ask-salad-instead:
      intent: ask_salad_instead
      target: Posso avere un’insalata al posto del contorno?
      english: Could I have salad instead of the side dish?
      responses:
        - target: Certo, verde o mista?
          meaning: Of course, green or mixed?
          answers:
            - target: Verde, grazie.
              english: Green, please.
            - target: Mista, grazie.
              english: Mixed, please.
        - target: L’insalata si paga a parte.
          meaning: Salad is charged separately.
    ask-contains-sugar:
      intent: ask_contains_sugar
      target: C’è dello zucchero qui dentro?
      english: Is there sugar in this?
      responses:
        - target: Sì, c’è lo zucchero.
          meaning: Yes, there’s sugar in it.
        - target: Non ci sono zuccheri aggiunti.
          meaning: There’s no added sugar.
        - target: Chiedo in cucina.
          meaning: I’ll ask the kitchen.
  During the meal:
    more-bread:
      intent: ask_more_bread
      target: Ci porta ancora un po’ di pane?
      english: Could we have some more bread?
      responses:
        - target: Arriva subito.
          meaning: Coming right up.
        - target: Va bene la focaccia?
          meaning: Is focaccia all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: No, grazie.
              english: No, thank you.
    may-oil-vinegar:
      target: Posso avere olio e aceto?
      english: May I have oil and vinegar?
      responses:
        - target: Balsamico o di vino?
          meaning: Balsamic or wine vinegar?
          answers:
            - target: Balsamico, grazie.
              english: Balsamic, please.
            - target: Di vino, grazie.
              english: Wine vinegar, please.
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
      intent: ask_pack_leftovers
      target: Posso portare via quello che è rimasto?
      english: Can I take the leftovers away?
      responses:
        - target: Le preparo una vaschetta.
          meaning: I’ll box them up.
        - target: Anche il vino?
          meaning: The wine too?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    ask-cutlery:
      intent: ask_cutlery
      target: Posso avere forchetta e coltello?
      english: Could I have a knife and fork?
      responses:
        - target: Scusi, li porto subito.
          meaning: Sorry, I’ll bring them now.
        - target: Sono nella busta sul tavolo.
          meaning: They’re in the sleeve on the table.
    praise-food:
      intent: praise_food
      target: Era buonissimo!
      english: That was delicious!
      responses:
        - target: Mi fa piacere!
          meaning: I’m glad!
        - target: Grazie, lo dico in cucina.
          meaning: Thank you, I’ll tell the kitchen.
    ask-move-chair:
      intent: ask_move_chair
      target: Può togliere questa sedia, per favore?
      english: Could you take this chair away, please?
      responses:
        - target: Certo, la tolgo subito.
          meaning: Of course, I’ll take it away now.
        - target: Vi do un tavolo con più spazio.
          meaning: I’ll give you a table with more room.
    ask-dog-water:
      intent: ask_dog_water
      target: Posso avere un po’ d’acqua per il cane?
      english: Could I have some water for my dog?
      responses:
        - target: Certo, porto una ciotola.
          meaning: Of course, I’ll bring a bowl.
        - target: Sì, c’è una ciotola all’ingresso.
          meaning: Yes, there’s a bowl at the entrance.
    apologise-for-mess:
      intent: apologise_for_mess
      target: Scusi per il disordine.
      english: Sorry about the mess.
      responses:
        - target: Non si preoccupi, capita.
          meaning: Don’t worry, it happens.
        - target: Lasci pure, ci penso io.
          meaning: Leave it; I’ll see to it.
  Problems:
    didnt-order:
      intent: report_wrong_order
      target: Non ho ordinato questo.
      english: I didn’t order this.
      responses:
        - target: Scusi, è dell’altro tavolo.
          meaning: Sorry, it’s for the other table.
        - target: Cosa aveva chiesto?
          meaning: What did you ask for?
          answers:
            - target: '{dish}.'
              english: '{dish}.'
              slots: {dish: dish}
            - target: Glielo indico sul menù.
              english: I’ll show you on the menu.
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
    report-food-waiting:
      intent: report_food_waiting
      target: Stiamo ancora aspettando i piatti.
      english: We’re still waiting for our food.
      responses:
        - target: Arrivano subito, scusate.
          meaning: They’re just coming, sorry.
        - target: Vado a sollecitare.
          meaning: I’ll go and chase them up.
    report-undercooked:
      intent: report_undercooked
      target: Dentro è ancora crudo.
      english: It’s still raw inside.
      responses:
        - target: Lo faccio cuocere di più.
          meaning: I’ll have it cooked longer.
        - target: Mi scusi, glielo cambio.
          meaning: I’m sorry, I’ll replace it.
  Paying:
    the-bill-please:
      intent: ask_bill
      target: Il conto, per favore.
      english: The bill, please.
      responses:
        - target: Ve lo porto subito.
          meaning: I’ll bring it right away.
        - target: Si paga alla cassa.
          meaning: You pay at the till.
    how-much-cover-charge:
      answerInput: price
      countryCodes: [IT]
      target: Quant’è il coperto?
      english: How much is the cover charge?
      responses:
        - target: Due euro a persona.
          meaning: Two euros each.
        - target: Da noi non si paga.
          meaning: We don’t charge one.
    service-included:
      intent: ask_service_included
      target: Il servizio è incluso?
      english: Is service included?
      responses:
        - target: Sì, la mancia è libera.
          meaning: Yes, tipping is up to you.
        - countryCodes: [IT]
          target: È il dieci per cento, già nel totale.
          meaning: It’s ten per cent, already in the total.
        - countryCodes: [CH]
          target: Sì, è già nei prezzi.
          meaning: Yes, it’s already in the prices.
    pay-separately:
      intent: ask_split_bill
      target: Possiamo pagare separatamente?
      english: Can we pay separately?
      responses:
        - target: Divido in parti uguali?
          meaning: Shall I split it equally?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, ognuno paga il suo.
              english: No, we’ll each pay for our own.
        - target: Facciamo un solo conto per tavolo.
          meaning: We do one bill per table.
    think-theres-mistake-bill:
      intent: report_bill_error
      target: Credo ci sia un errore nel conto.
      english: I think there’s a mistake in the bill.
      responses:
        - target: Ha ragione, lo correggo.
          meaning: You’re right, I’ll correct it.
        - countryCodes: [IT]
          target: Quello è il coperto.
          meaning: That’s the cover charge.
        - target: Ricontrolliamo insieme.
          meaning: Let’s go through it together.
    leave-tip-card:
      target: Posso lasciare la mancia con la carta?
      english: Can I leave a tip by card?
      responses:
        - target: Sì, quanto aggiungo?
          meaning: Yes, how much shall I add?
          answers:
            - target: Arrotondi pure.
              english: Just round it up.
            - target: Il dieci per cento.
              english: Ten per cent.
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
