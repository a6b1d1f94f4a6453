note: >-
  Weigh and label loose fruit and vegetables before the till. Take a number at the deli counter and order by the “etto”, a hundred grams.
  Greet the cashier and pack your own bags.
countryNotes:
  - countryCodes: [IT]
    text: >-
      Use one of the plastic gloves provided to pick up loose fruit and vegetables.
  - countryCodes: [CH]
    text: >-
      On a shelf, “azione” means a special offer.
sections:
  Finding things:
    where-baskets:
      target: Dove sono i cestini?
      english: Where are the baskets?
      responses:
        - target: All’entrata.
          meaning: At the entrance.
        - target: Ne prenda uno alle casse.
          meaning: Take one from the tills.
    give-coin-trolley:
      target: Mi cambia questi soldi? Mi serve una moneta per il carrello.
      english: Can you change this? I need a coin for the trolley.
      responses:
        - target: Ecco la moneta.
          meaning: Here’s a coin.
        - target: Usi questo gettone.
          meaning: Use this token.
    looking-something:
      speakerRole: staff
      target: Cerca qualcosa?
      english: Are you looking for something?
      responses:
        - target: Sì, questo prodotto.
          meaning: Yes, this product.
        - target: Do solo un’occhiata.
          meaning: I’m just looking.
    which-aisle-pasta:
      answerInput: number
      target: In che corsia è la pasta?
      english: Which aisle is the pasta in?
      responses:
        - target: Nella terza.
          meaning: The third.
        - target: Secca o fresca?
          meaning: Dried or fresh?
          answers:
            - target: Secca.
              english: Dried.
            - target: Fresca.
              english: Fresh.
    wheres-fresh-milk:
      target: Dov’è il latte fresco?
      english: Where’s the fresh milk?
      responses:
        - target: Nel frigo in fondo.
          meaning: In the fridge at the back.
        - target: C’è solo a lunga conservazione.
          meaning: There’s only long-life.
    cant-find-eggs:
      target: Non trovo le uova.
      english: I can’t find the eggs.
      responses:
        - target: Vicino alla farina.
          meaning: Near the flour.
        - target: Venga, le faccio vedere.
          meaning: Come, I’ll show you.
    cold-drinks:
      target: Avete bibite fresche?
      english: Do you have cold drinks?
      responses:
        - target: Prima delle casse.
          meaning: Just before the tills.
        - target: Il frigo è rotto.
          meaning: The fridge is broken.
    where-nappies-wipes:
      target: Dove trovo pannolini e salviette?
      english: Where are the nappies and wipes?
      responses:
        - target: Dopo i detersivi.
          meaning: After the detergents.
        - target: Al piano di sotto.
          meaning: Downstairs.
    sell-corkscrews:
      target: Vendete cavatappi?
      english: Do you sell corkscrews?
      responses:
        - target: Tra i casalinghi.
          meaning: In housewares.
        - target: No, provi dal ferramenta.
          meaning: No, try the hardware shop.
    ask-find-food:
      intent: ask_find_food
      target: Dove trovo {item}?
      english: Where can I find {item}?
      slots: {item: grocery}
      responses:
        - target: Venga, le faccio vedere.
          meaning: Come, I’ll show you.
        - target: Nell’ultima corsia, a destra.
          meaning: In the last aisle, on the right.
        - target: Mi dispiace, non ne abbiamo.
          meaning: I’m sorry, we don’t have any.
    ask-baby-products:
      intent: ask_baby_products
      target: Dove sono i pannolini e gli omogeneizzati?
      english: Where are the nappies and baby food?
      responses:
        - target: Nel reparto infanzia, in fondo.
          meaning: In the baby section, at the back.
        - target: Li trova in farmacia.
          meaning: You’ll find them at the pharmacy.
  Choosing:
    which-waters-still:
      intent: ask_water_still
      target: Quale di queste acque è naturale?
      english: Which of these waters is still?
      responses:
        - target: Quella con il tappo bianco.
          meaning: The one with the white cap.
        - target: Queste sono tutte gassate.
          meaning: These are all fizzy.
    take-bottle-pack:
      target: Posso prendere una sola bottiglia dalla confezione?
      english: Can I take one bottle from the pack?
      responses:
        - target: Sì, la apra pure.
          meaning: Yes, go ahead and open it.
        - target: Le singole sono lì.
          meaning: The singles are there.
    coffee-right-moka-pot:
      target: Questo caffè va bene per la moka?
      english: Is this coffee right for a moka pot?
      responses:
        - target: Sì, è già macinato.
          meaning: Yes, it’s already ground.
        - target: No, è in grani.
          meaning: No, it’s whole beans.
    detergent-fabric-softener:
      target: È detersivo o ammorbidente?
      english: Is this detergent or fabric softener?
      responses:
        - target: Detersivo per lavatrice.
          meaning: Washing machine detergent.
        - target: Ammorbidente, il detersivo è sopra.
          meaning: Softener. The detergent is above.
    more-stockroom:
      target: Ne avete altri in magazzino?
      english: Do you have more in the stockroom?
      responses:
        - target: Vado a vedere.
          meaning: I’ll go and see.
        - target: Arrivano domani.
          meaning: They’re coming tomorrow.
    get-top-shelf:
      intent: ask_reach_shelf
      target: Me lo prende dallo scaffale in alto?
      english: Could you get it from the top shelf for me?
      responses:
        - target: Questo qui?
          meaning: This one?
          answers:
            - target: Sì, esatto.
              english: Yes, that’s right.
            - target: No, quello accanto.
              english: No, the one next to it.
        - target: Prendo la scala.
          meaning: I’ll fetch the ladder.
    wheres-use-date:
      intent: ask_use_by_date
      target: Dov’è scritta la scadenza?
      english: Where’s the use-by date?
      responses:
        - target: Sotto il barattolo.
          meaning: Under the jar.
        - target: Qui, scade domani.
          meaning: Here. It expires tomorrow.
    ask-batteries:
      intent: ask_batteries
      target: Avete delle pile come questa?
      english: Do you have batteries like this one?
      responses:
        - target: Sì, sono vicino alla cassa.
          meaning: Yes, they’re by the till.
        - target: No, provi in ferramenta.
          meaning: No, try a hardware shop.
  Fruit and vegetables:
    weigh-fruit-myself:
      intent: ask_weigh_produce
      target: Devo pesare io la frutta?
      english: Do I weigh the fruit myself?
      responses:
        - target: Sì, alla bilancia.
          meaning: Yes, at the scales.
        - target: No, la pesiamo in cassa.
          meaning: No, we weigh it at the till.
    which-number-press-tomatoes:
      answerInput: number
      target: Che numero devo premere per i pomodori?
      english: Which number do I press for tomatoes?
      responses:
        - target: Il quarantadue.
          meaning: Forty-two.
        - target: È sul cartellino del prezzo.
          meaning: It’s on the price tag.
    where-gloves-bags:
      target: Dove sono i guanti e i sacchetti?
      english: Where are the gloves and bags?
      responses:
        - target: Accanto alle mele.
          meaning: Next to the apples.
        - target: Li rimetto subito.
          meaning: I’ll put more out now.
    peaches-ripe:
      target: Queste pesche sono mature?
      english: Are these peaches ripe?
      responses:
        - target: Sì, da mangiare oggi.
          meaning: Yes, for eating today.
        - target: Aspetti un paio di giorni.
          meaning: Wait a couple of days.
  Deli counter:
    number-twenty-eight:
      speakerRole: staff
      target: Numero ventotto?
      english: Number twenty-eight?
      responses:
        - target: Eccomi!
          meaning: That’s me!
        - target: Io ho il ventinove.
          meaning: I have twenty-nine.
    hundred-grams-cured-ham:
      intent: order_deli_weight
      target: '{weight} di {food}, per favore.'
      english: '{weight} of {food}, please.'
      slots: {weight: weight=100, food: deli_food}
      responses:
        - target: Subito. Serve altro?
          meaning: Right away. Anything else?
          answers:
            - target: Basta così, grazie.
              english: That’s all, thanks.
            - target: Anche {weight} di {food}.
              english: '{weight} of {food} too.'
              slots: {weight: weight=100, food: deli_food=salami}
        - target: Mi dispiace, non ne ho più.
          meaning: I’m sorry, I have none left.
    bit-over-all-right:
      speakerRole: staff
      target: È un po’ di più, lascio?
      english: It’s a bit over. Is that all right?
      responses:
        - target: Lasci pure.
          meaning: That’s fine.
        - target: Ne tolga un po’.
          meaning: Take a little off.
    small-piece-cheese:
      target: Un pezzetto di quel formaggio.
      english: A small piece of that cheese.
      responses:
        - target: Fresco o stagionato?
          meaning: Young or mature?
          answers:
            - target: Fresco.
              english: Young.
            - target: Stagionato.
              english: Mature.
        - target: Vuole assaggiarlo prima?
          meaning: Would you like to taste it first?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    vacuum-pack:
      target: Me lo mette sottovuoto?
      english: Can you vacuum-pack it?
      responses:
        - target: Sì, così dura di più.
          meaning: Yes, it’ll keep longer.
        - target: Non abbiamo la macchina.
          meaning: We don’t have the machine.
    make-sandwich:
      target: Mi può preparare un panino?
      english: Could you make me a sandwich?
      responses:
        - target: Scelga il pane.
          meaning: Choose your bread.
        - target: Ci sono quelli pronti.
          meaning: There are ready-made ones.
    small-tub-olives:
      target: Una vaschetta piccola di olive.
      english: A small tub of olives.
      responses:
        - target: Verdi o nere?
          meaning: Green or black?
          answers:
            - target: Verdi.
              english: Green.
            - target: Nere.
              english: Black.
        - target: Con o senza nocciolo?
          meaning: With or without stones?
          answers:
            - target: Con il nocciolo.
              english: With stones.
            - target: Senza nocciolo.
              english: Without stones.
    hot-food-ready:
      target: Avete piatti pronti caldi?
      english: Do you have hot food ready?
      responses:
        - target: Pollo arrosto e patate.
          meaning: Roast chicken and potatoes.
        - target: Solo da scaldare.
          meaning: Only for reheating.
  At the till:
    till-open:
      intent: ask_till_open
      target: Questa cassa è aperta?
      english: Is this till open?
      responses:
        - target: Sì, venga.
          meaning: Yes, come along.
        - target: Sto chiudendo, vada alla due.
          meaning: I’m closing. Go to number two.
    only-may-go-first:
      target: Ho solo questo, mi fa passare?
      english: I only have this. May I go first?
      responses:
        - target: Prego, vada.
          meaning: Please, go ahead.
        - target: Scusi, ho fretta anch’io.
          meaning: Sorry, I’m in a hurry too.
    loyalty-card:
      speakerRole: staff
      target: Ha la tessera?
      english: Do you have a loyalty card?
      responses:
        - target: No, non ce l’ho.
          meaning: No, I don’t.
        - target: Serve per lo sconto?
          meaning: Do I need it for the discount?
    bag:
      speakerRole: staff
      target: Sacchetto?
      english: Bag?
      responses:
        - target: Due, grazie.
          meaning: Two, please.
        - target: No, ho lo zaino.
          meaning: No, I have my rucksack.
    havent-weighed:
      speakerRole: staff
      target: Questi non li ha pesati.
      english: You haven’t weighed these.
      responses:
        - target: Scusi, vado subito.
          meaning: Sorry, I’ll go now.
        - target: Li lascio, grazie.
          meaning: I’ll leave them, thanks.
    cash-card:
      speakerRole: staff
      target: Contanti o carta?
      english: Cash or card?
      responses:
        - target: Con la carta.
          meaning: By card.
        - target: In contanti.
          meaning: In cash.
    buy-alcohol-hour:
      target: Si possono comprare alcolici a quest’ora?
      english: Can I buy alcohol at this hour?
      responses:
        - target: Sì, se è maggiorenne.
          meaning: Yes, if you’re over eighteen.
        - target: Dopo le dieci no.
          meaning: Not after ten.
    stay-open-over-lunch:
      target: Fate orario continuato?
      english: Do you stay open over lunch?
      responses:
        - target: Sì, fino alle otto.
          meaning: Yes, until eight.
        - target: No, riapriamo alle quattro.
          meaning: No, we reopen at four.
    ask-carrier-bag:
      intent: ask_carrier_bag
      target: Un sacchetto, per favore.
      english: A bag, please.
      responses:
        - target: Piccolo o grande?
          meaning: Small or large?
          answers:
            - target: Piccolo, grazie.
              english: Small, please.
            - target: Grande, grazie.
              english: Large, please.
        - target: Sono sotto la cassa.
          meaning: They’re under the till.
    decline-carrier-bag:
      intent: decline_carrier_bag
      target: Il sacchetto non mi serve.
      english: I don’t need a bag.
      responses:
        - target: Va bene.
          meaning: All right.
        - target: Allora lo tolgo dal conto.
          meaning: I’ll take it off the bill, then.
  Problems:
    ask-self-checkout-help:
      intent: ask_self_checkout_help
      target: Mi aiuta con la cassa automatica?
      english: Could you help me with the self-checkout?
      responses:
        - target: Certo, passi qui il codice a barre.
          meaning: Of course. Scan the barcode here.
        - target: Un attimo e arrivo.
          meaning: I’ll be right with you.
    report-wrong-price:
      intent: report_wrong_price
      target: Sullo scaffale c’era un altro prezzo.
      english: The price on the shelf was different.
      responses:
        - target: Mando qualcuno a controllare.
          meaning: I’ll send someone to check.
        - target: Quel prezzo è solo con la tessera.
          meaning: That price is only with a loyalty card.
    wasnt-offer:
      target: Non era in offerta?
      english: Wasn’t this on offer?
      responses:
        - target: Solo con la tessera.
          meaning: Only with a loyalty card.
        - target: Lo sconto esce alla fine.
          meaning: The discount comes off at the end.
    youve-scanned-twice:
      target: Me l’ha battuto due volte.
      english: You’ve scanned it twice.
      responses:
        - target: È vero, lo annullo.
          meaning: True, I’ll cancel it.
        - target: Sono due prodotti diversi.
          meaning: They’re two different items.
    self-checkout-frozen:
      target: La cassa automatica si è bloccata.
      english: The self-checkout has frozen.
      responses:
        - target: Arrivo a sbloccarla.
          meaning: I’ll come and reset it.
        - target: Appoggi la spesa sul ripiano.
          meaning: Put your shopping on the shelf.
    how-open-exit-gate:
      target: Come si apre il cancelletto?
      english: How do I open the exit gate?
      responses:
        - target: Passi lo scontrino sul lettore.
          meaning: Scan your receipt.
        - target: Glielo apro io.
          meaning: I’ll open it for you.
    out-date-exchange:
      target: È scaduto, posso cambiarlo?
      english: It’s out of date. Can I exchange it?
      responses:
        - target: Certo, ne prenda un altro.
          meaning: Of course, take another.
        - target: Ha lo scontrino?
          meaning: Do you have the receipt?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
