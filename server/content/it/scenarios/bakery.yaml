note: >-
  Look for “panificio” or “forno”, greet the counter and take a number if there is a dispenser. Bread and focaccia are sold by weight: “un
  etto” is a hundred grams. Point, and let the staff handle the food.
sections:
  Queuing:
    need-take-number:
      target: Bisogna prendere il numero?
      english: Do I need to take a number?
      responses:
        - target: Sì, vicino alla porta.
          meaning: Yes, by the door.
        - target: No, dica pure.
          meaning: No, go ahead.
    whos-last-queue:
      intent: ask_last_in_queue
      target: Chi è l’ultimo?
      english: Who’s last in the queue?
      responses:
        - target: Sono io.
          meaning: I am.
        - target: Quel signore lì.
          meaning: That gentleman there.
    whos-next:
      speakerRole: staff
      target: A chi tocca?
      english: Who’s next?
      responses:
        - target: Tocca a me.
          meaning: It’s my turn.
        - target: C’era prima la signora.
          meaning: The lady was first.
    number-been-called:
      target: Hanno già chiamato il mio numero?
      english: Has my number been called?
      responses:
        - target: Sì, ma la servo adesso.
          meaning: Yes, but I’ll serve you now.
        - target: No, siamo al trenta.
          meaning: No, we’re on thirty.
  Bread:
    four-rolls:
      intent: order_bread_rolls
      target: '{rolls}, per favore.'
      english: '{rolls}, please.'
      slots: {rolls: roll_count}
      responses:
        - target: Pane morbido o croccante?
          meaning: Soft or crusty?
          answers:
            - target: Morbido, grazie.
              english: Soft, please.
            - target: Croccante, grazie.
              english: Crusty, please.
        - target: I panini sono finiti.
          meaning: The rolls are sold out.
    half-kilo-country-bread:
      target: '{weight} di pane casereccio.'
      english: '{weight} of country bread.'
      slots: {weight: weight=500}
      responses:
        - target: Questo pezzo va bene?
          meaning: Is this piece all right?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Un po’ più piccolo.
              english: A bit smaller.
        - target: È finito, ho la ciabatta.
          meaning: It’s sold out. I have ciabatta.
    buy-half-loaf:
      target: Posso prendere mezza pagnotta?
      english: Can I buy half a loaf?
      responses:
        - target: Sì, gliela taglio.
          meaning: Yes, I’ll cut it for you.
        - target: Questa si vende intera.
          meaning: This one is sold whole.
    wholemeal-bread:
      target: Avete del pane integrale?
      english: Do you have wholemeal bread?
      responses:
        - target: Sì, anche ai cereali.
          meaning: Yes, multigrain too.
        - target: Solo di segale.
          meaning: Only rye.
    which-sourdough:
      target: Qual è quello con il lievito madre?
      english: Which is the sourdough?
      responses:
        - target: Quello tondo in alto.
          meaning: The round one at the top.
        - target: Lo facciamo il sabato.
          meaning: We make it on Saturdays.
    could-you-slice-it-for-me:
      intent: ask_slice_bread
      target: Me lo può affettare?
      english: Could you slice it for me?
      responses:
        - target: Fette sottili o spesse?
          meaning: Thin or thick slices?
          answers:
            - target: Sottili, grazie.
              english: Thin, please.
            - target: Spesse, grazie.
              english: Thick, please.
        - target: È ancora troppo caldo.
          meaning: It’s still too warm.
    darker-paler:
      speakerRole: staff
      target: Più cotto o meno cotto?
      english: Darker or paler?
      responses:
        - target: Ben cotto, grazie.
          meaning: Well baked, please.
        - target: Quello più chiaro.
          meaning: The paler one.
    packet-breadsticks:
      target: Un pacchetto di grissini.
      english: A packet of breadsticks.
      responses:
        - target: Classici o al rosmarino?
          meaning: Plain or rosemary?
          answers:
            - target: Classici.
              english: Plain.
            - target: Al rosmarino.
              english: Rosemary.
        - target: Li vendiamo sfusi.
          meaning: We sell them loose.
    how-much-per-kilo:
      answerInput: price
      target: Quanto viene al chilo?
      english: How much is it per kilo?
      responses:
        - target: Cinque e cinquanta.
          meaning: Five fifty.
        - target: Questo va al pezzo.
          meaning: This one is priced by the piece.
    order-loaf:
      intent: order_loaf
      target: Una pagnotta, per favore.
      english: A loaf of bread, please.
      responses:
        - target: Bianca o integrale?
          meaning: White or wholemeal?
          answers:
            - target: Bianca, grazie.
              english: White, please.
            - target: Integrale, grazie.
              english: Wholemeal, please.
        - target: Mi è rimasta solo questa.
          meaning: This is the only one left.
  About the bread:
    whats-just-come-out:
      target: Cosa è appena uscito dal forno?
      english: What’s just come out of the oven?
      responses:
        - target: La focaccia, scotta ancora.
          meaning: The focaccia, it’s still piping hot.
        - target: Tra poco escono i filoni.
          meaning: The long loaves will be out soon.
    which-bread-keeps-longest:
      target: Quale pane dura di più?
      english: Which bread keeps longest?
      responses:
        - target: Quello di grano duro.
          meaning: The durum wheat one.
        - target: La pagnotta, anche quattro giorni.
          meaning: The big loaf, up to four days.
    bread-unsalted:
      target: Questo pane è senza sale?
      english: Is this bread unsalted?
      responses:
        - target: Sì, è toscano.
          meaning: Yes, it’s Tuscan.
        - target: No, è salato.
          meaning: No, it’s salted.
    whats-round-called:
      target: Come si chiama quello rotondo?
      english: What’s the round one called?
      responses:
        - target: Rosetta, dentro è vuota.
          meaning: A rosetta. It’s hollow inside.
        - target: È una tartaruga.
          meaning: It’s a tartaruga, a “tortoise” roll.
    lard-dough:
      dietaryRestriction: vegetarian
      target: Nell’impasto c’è lo strutto?
      english: Is there lard in the dough?
      responses:
        - target: Niente strutto, solo olio d’oliva.
          meaning: No lard, only olive oil.
          suitability: unknown
        - target: Sì, contiene strutto.
          meaning: Yes, it contains lard.
          suitability: unsuitable
        - target: Non lo so, chiedo al fornaio.
          meaning: I don’t know. I’ll ask the baker.
          suitability: unknown
    gluten-free-bread-coeliacs:
      dietaryRestriction: coeliac
      target: Avete pane senza glutine per celiaci?
      english: Do you have gluten-free bread for coeliacs?
      responses:
        - target: Sì, certificato, in busta sigillata.
          meaning: Yes, certified, in a sealed bag.
          suitability: unknown
        - target: No, qui c’è farina dappertutto.
          meaning: No, there’s flour everywhere here.
          suitability: unsuitable
        - target: Non so se è adatto, leggo l’etichetta.
          meaning: I don’t know if it’s suitable. I’ll read the label.
          suitability: unknown
    may-see-ingredients:
      target: Posso vedere gli ingredienti?
      english: May I see the ingredients?
      responses:
        - target: Sono in quel libro.
          meaning: They’re in that book.
        - target: Di quale prodotto?
          meaning: For which item?
          answers:
            - target: Di questo.
              english: For this one.
            - target: Di quello accanto.
              english: For the one next to it.
  Savoury snacks:
    piece-focaccia:
      target: Un pezzo di focaccia, per favore.
      english: A piece of focaccia, please.
      responses:
        - target: Semplice o con le olive?
          meaning: Plain or with olives?
          answers:
            - target: Semplice.
              english: Plain.
            - target: Con le olive.
              english: With olives.
        - target: Quanta ne faccio?
          meaning: How much shall I cut?
          answers:
            - target: '{weight}, grazie.'
              english: '{weight}, please.'
              slots: {weight: weight}
            - target: Tanto così.
              english: This much.
    enough-more:
      speakerRole: staff
      target: Va bene così o di più?
      english: Is that enough, or more?
      responses:
        - target: Così è perfetto.
          meaning: That’s perfect.
        - target: Un po’ meno.
          meaning: A little less.
    two-hundred-grams-tomato:
      target: Due etti di pizza rossa.
      english: Two hundred grams of tomato pizza.
      responses:
        - target: Sono due e mezzo, lascio?
          meaning: It’s two hundred and fifty. Is that OK?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: Un po’ meno, per favore.
              english: A little less, please.
        - target: Esce tra cinque minuti.
          meaning: It’ll be out in five minutes.
    corner-piece:
      target: Mi dà un pezzo d’angolo?
      english: Can I have a corner piece?
      responses:
        - target: Ecco, bello croccante.
          meaning: Here, nice and crisp.
        - target: È rimasto solo il centro.
          meaning: Only the middle is left.
    make-filled-rolls:
      intent: ask_sandwiches
      target: Fate panini imbottiti?
      english: Do you make filled rolls?
      responses:
        - target: Sì, prosciutto o mortadella?
          meaning: Yes, ham or mortadella?
          answers:
            - target: Prosciutto, grazie.
              english: Ham, please.
            - target: Mortadella, grazie.
              english: Mortadella, please.
            - target: Solo formaggio, si può?
              english: Could I have just cheese?
        - target: No, provi in salumeria.
          meaning: No, try the deli.
    whats-savoury-pie:
      target: Cosa c’è nella torta salata?
      english: What’s in the savoury pie?
      responses:
        - target: Ricotta e spinaci.
          meaning: Ricotta and spinach.
        - target: Zucchine e pancetta.
          meaning: Courgettes and bacon.
    eating-now:
      speakerRole: staff
      target: La mangia subito?
      english: Are you eating it now?
      responses:
        - target: Sì, basta un tovagliolo.
          meaning: Yes, a napkin is enough.
        - target: No, me la incarti.
          meaning: No, please wrap it.
    cut-into-small-pieces:
      target: Me la taglia a pezzetti?
      english: Can you cut it into small pieces?
      responses:
        - target: In quanti?
          meaning: How many?
          answers:
            - target: In {count}.
              english: Into {count}.
              slots: {count: group_size=4}
            - target: Faccia lei.
              english: I’ll leave it to you.
        - target: La metto su un vassoio.
          meaning: I’ll put it on a tray.
    ask-heat-up:
      intent: ask_heat_up
      target: Me lo può scaldare?
      english: Could you heat it up?
      responses:
        - target: Sì, un minuto.
          meaning: Yes, one minute.
        - target: È ancora caldo di forno.
          meaning: It’s still warm from the oven.
  Sweet things:
    slice-jam-tart:
      target: Una fetta di crostata.
      english: A slice of jam tart.
      responses:
        - target: Albicocca o ciliegia?
          meaning: Apricot or cherry?
          answers:
            - target: Albicocca.
              english: Apricot.
            - target: Ciliegia.
              english: Cherry.
        - target: Ho solo quelle piccole intere.
          meaning: I only have small whole ones.
    hundred-grams-biscuits:
      target: Un etto di quei biscotti.
      english: A hundred grams of those biscuits.
      responses:
        - target: Glieli faccio misti?
          meaning: Shall I mix them?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, solo quelli.
              english: No, just those.
        - target: Sono cinque o sei.
          meaning: That’s five or six.
    something-not-too-sweet:
      target: Avete qualcosa di poco dolce?
      english: Do you have something not too sweet?
      responses:
        - target: Il pane con l’uvetta.
          meaning: The raisin bread.
        - target: Provi la torta di mele.
          meaning: Try the apple cake.
    doughnuts-fried:
      target: Le ciambelle sono fritte?
      english: Are the doughnuts fried?
      responses:
        - target: Sì, fritte stamattina.
          meaning: Yes, fried this morning.
        - target: No, al forno.
          meaning: No, baked.
    order-croissant:
      intent: order_croissant
      target: Un cornetto, per favore.
      english: A croissant, please.
      responses:
        - target: Vuoto o ripieno?
          meaning: Plain or filled?
          answers:
            - target: Vuoto, grazie.
              english: Plain, please.
            - target: Alla marmellata.
              english: With jam.
            - target: Al cioccolato.
              english: With chocolate.
        - target: Sono finiti, mi dispiace.
          meaning: They’re sold out, I’m sorry.
    ask-filling:
      intent: ask_filling
      target: Che cosa c’è dentro?
      english: What’s it filled with?
      responses:
        - target: Marmellata di albicocche.
          meaning: Apricot jam.
        - target: Crema alle nocciole.
          meaning: Hazelnut cream.
    order-cake-slice:
      intent: order_cake_slice
      target: Una fetta di quella torta, per favore.
      english: A slice of that cake, please.
      responses:
        - target: Ecco, gliela incarto.
          meaning: Here, I’ll wrap it for you.
        - target: Quella si vende solo intera.
          meaning: That one is only sold whole.
  Paying and ordering ahead:
    anything-else:
      speakerRole: staff
      target: Altro?
      english: Anything else?
      responses:
        - target: Basta così, grazie.
          meaning: That’s all, thanks.
        - target: Anche una bottiglietta d’acqua.
          meaning: A small bottle of water too.
    pay-till:
      target: Pago a lei o alla cassa?
      english: Do I pay you or at the till?
      responses:
        - target: Alla cassa, con questo foglietto.
          meaning: At the till, with this slip.
        - target: Qui da me.
          meaning: Here, with me.
    only-fifty-change:
      target: Ho solo una banconota da cinquanta, ha il resto?
      english: I only have a fifty. Do you have change?
      responses:
        - target: Sì, non c’è problema.
          meaning: Yes, no problem.
        - target: No, ha la carta?
          meaning: No, do you have a card?
          answers:
            - target: Sì, pago con la carta.
              english: Yes, I’ll pay by card.
            - target: No, solo contanti.
              english: No, only cash.
    put-them-two-bags:
      target: Me li mette in due sacchetti?
      english: Could you put them in two bags?
      responses:
        - target: Dolce e salato separati?
          meaning: Sweet and savoury apart?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, metà e metà.
              english: No, half and half.
        - target: Certo, metà e metà.
          meaning: Of course, half and half.
    need-carrier-bag:
      speakerRole: staff
      target: Le serve una busta?
      english: Do you need a carrier bag?
      responses:
        - target: Sì, una piccola.
          meaning: Yes, a small one.
        - target: Ho la mia, grazie.
          meaning: I have my own, thanks.
    keep-tomorrow:
      target: Me ne tiene da parte uno per domani?
      english: Can you keep one for me for tomorrow?
      responses:
        - target: Sì, mi lasci il nome.
          meaning: Yes, leave me your name.
        - target: Domani siamo chiusi.
          meaning: We’re closed tomorrow.
    what-time-open-morning:
      answerInput: time
      target: A che ora aprite la mattina?
      english: What time do you open in the morning?
      responses:
        - target: Alle sei e mezza.
          meaning: At half past six.
        - target: Alle sette, ma la pizza esce dopo.
          meaning: At seven, but the pizza comes later.
    bake-sundays-too:
      target: Fate il pane anche la domenica?
      english: Do you bake on Sundays too?
      responses:
        - target: Sì, fino all’una.
          meaning: Yes, until one.
        - target: No, lo prenda oggi.
          meaning: No, get it today.
    sorry-asked-next:
      target: Scusi, avevo chiesto quello accanto.
      english: Sorry, I asked for the one next to it.
      responses:
        - target: Questo con i semi?
          meaning: This one with seeds?
          answers:
            - target: Sì, esatto.
              english: Yes, that’s right.
            - target: No, l’altro.
              english: No, the other one.
        - target: Glielo cambio subito.
          meaning: I’ll swap it right away.
    finish-order:
      intent: finish_order
      answerInput: price
      target: Basta così, grazie.
      english: That’s all, thank you.
      responses:
        - target: Sono quattro e venti.
          meaning: That’s four twenty.
        - target: Paghi pure alla cassa.
          meaning: Please pay at the till.
