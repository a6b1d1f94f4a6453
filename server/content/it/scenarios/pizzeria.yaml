note: >-
  Each person orders a whole pizza, and it usually comes uncut. “Peperoni” are sweet peppers; for spicy salami ask for a “diavola”. Some
  pizzerias only light the oven in the evening.
sections:
  Arriving:
    pizza-lunchtime-too:
      target: Fate la pizza anche a pranzo?
      english: Do you do pizza at lunchtime too?
      responses:
        - target: Sì, il forno è acceso.
          meaning: Yes, the oven’s lit.
        - target: No, solo la sera.
          meaning: No, only in the evening.
    put-list-table:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Ci mette in lista per un tavolo?
      english: Can you put us on the list for a table?
      responses:
        - target: Nome e quanti siete?
          meaning: Name, and how many?
          answers:
            - target: '{name}, {people}.'
              english: '{name}, {people}.'
              slots: {name: surname, people: person_count}
            - target: Glielo scrivo.
              english: I’ll write it down for you.
        - target: Non c’è lista, fate la fila.
          meaning: There’s no list. Join the queue.
    oven-wood-fired:
      target: Il forno è a legna?
      english: Is the oven wood-fired?
      responses:
        - target: Sì, eccolo lì.
          meaning: Yes, there it is.
        - target: No, è elettrico.
          meaning: No, it’s electric.
    make-thin-thick:
      target: La fate sottile o alta?
      english: Do you make it thin or thick?
      responses:
        - target: Sottile e croccante.
          meaning: Thin and crisp.
        - target: Morbida, con il bordo alto.
          meaning: Soft, with a puffy crust.
  Ordering:
    which-pizzas-bring:
      speakerRole: staff
      target: Che pizze vi porto?
      english: Which pizzas can I bring you?
      responses:
        - target: Due margherite.
          meaning: Two margheritas.
        - target: Una capricciosa e una quattro formaggi.
          meaning: A capricciosa and a four-cheese.
    margherita-buffalo-mozzarella:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Una margherita con la bufala.
      english: A margherita with buffalo mozzarella.
      responses:
        - target: A crudo o cotta?
          meaning: Added fresh or baked on?
          answers:
            - target: A crudo.
              english: Added fresh.
            - target: Cotta.
              english: Baked on.
        - target: È finita, va bene il fiordilatte?
          meaning: We’re out. Is cow’s milk mozzarella OK?
          answers:
            - target: Sì, va bene.
              english: Yes, that’s fine.
            - target: No, prendo qualcos’altro.
              english: No, I’ll have something else.
    spicy-salami:
      isKeyPhrase: true
      target: Ne vorrei una con il salame piccante.
      english: I’d like one with spicy salami.
      responses:
        - target: Allora una diavola.
          meaning: A diavola, then.
        - target: Aggiungo le olive?
          meaning: Shall I add olives?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    whats-marinara:
      target: Cosa c’è sulla marinara?
      english: What’s on the marinara?
      responses:
        - target: Pomodoro, aglio e origano.
          meaning: Tomato, garlic and oregano.
        - target: Da noi anche le acciughe.
          meaning: Ours has anchovies too.
    which-pizzas-no-tomato:
      target: Quali sono le pizze bianche?
      english: Which pizzas have no tomato?
      responses:
        - target: Quelle in questa pagina.
          meaning: The ones on this page.
        - target: Le facciamo tutte anche bianche.
          meaning: We can do any without tomato.
    add-mushrooms:
      target: Si possono aggiungere i funghi?
      english: Can I add mushrooms?
      responses:
        - target: Sì, con un piccolo supplemento.
          meaning: Yes, for a little extra.
        - target: Non facciamo variazioni.
          meaning: We don’t make changes.
    half-half:
      target: Si può fare metà e metà?
      english: Can you do half and half?
      responses:
        - target: Sì, con quali gusti?
          meaning: Yes, with which toppings?
          answers:
            - target: Margherita e diavola.
              english: Margherita and diavola.
            - target: Questi due.
              english: These two.
        - target: Solo su quella grande.
          meaning: Only on the large one.
    share-between-two:
      target: Possiamo dividerne una in due?
      english: Can we share one between two?
      responses:
        - countryCodes: [IT]
          target: Sì, pagate solo il coperto in più.
          meaning: Yes, you just pay the extra cover charge.
        - target: La sera è una a testa.
          meaning: In the evening it’s one each.
        - target: Certo, porto due piatti.
          meaning: Of course, I’ll bring two plates.
    whats-inside-calzone:
      target: Com’è farcito il calzone?
      english: What’s inside the calzone?
      responses:
        - target: Prosciutto e mozzarella.
          meaning: Ham and mozzarella.
        - target: Ricotta, salame e pepe.
          meaning: Ricotta, salami and pepper.
    something-fried-while-wait:
      speakerRole: staff
      target: Qualche fritto mentre aspettate?
      english: Something fried while you wait?
      responses:
        - target: Due crocchette.
          meaning: Two potato croquettes.
        - target: No, solo le pizze.
          meaning: No, just the pizzas.
    gluten-free-pizza-prepared:
      dietaryRestriction: coeliac
      target: La pizza senza glutine è preparata e cotta a parte?
      english: Is the gluten-free pizza prepared and baked separately?
      responses:
        - target: Ha un banco e un forno dedicati.
          meaning: It has its own worktop and oven.
          suitability: unknown
        - target: Il forno è lo stesso, non va bene per i celiaci.
          meaning: It’s the same oven, so not suitable for coeliacs.
          suitability: unsuitable
        - target: Non lo so, chiedo al pizzaiolo.
          meaning: I don’t know. I’ll ask the pizza chef.
          suitability: unknown
    and-to-drink:
      speakerRole: staff
      target: E da bere?
      english: And to drink?
      responses:
        - target: Una birra piccola.
          meaning: A small beer.
        - target: Un’aranciata.
          meaning: An orangeade.
  Eating and taking away:
    cut-into-slices:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Me la può tagliare a spicchi?
      english: Could you cut it into slices?
      responses:
        - target: In quattro o in otto?
          meaning: Four or eight?
          answers:
            - target: In quattro.
              english: Four.
            - target: In otto.
              english: Eight.
        - target: Le porto la rotella.
          meaning: I’ll bring you the cutter.
    chilli-oil:
      target: Avete l’olio piccante?
      english: Do you have chilli oil?
      responses:
        - target: Eccolo, è forte.
          meaning: Here. It’s hot.
        - target: Solo peperoncino secco.
          meaning: Only dried chilli.
    still-raw-middle:
      target: Al centro è ancora cruda.
      english: It’s still raw in the middle.
      responses:
        - target: La rimetto in forno.
          meaning: I’ll put it back in the oven.
        - target: La napoletana è morbida così.
          meaning: Neapolitan pizza is meant to be soft.
    two-pizzas-take-away:
      isKeyPhrase: true
      answerInput: number
      target: Due pizze da asporto, quanto ci vuole?
      english: Two pizzas to take away. How long will it be?
      responses:
        - target: Dieci minuti.
          meaning: Ten minutes.
        - target: Ripassi tra mezz’ora.
          meaning: Come back in half an hour.
    box-whats-left:
      target: Mi dà un cartone per la pizza avanzata?
      english: Can I have a box for what’s left?
      responses:
        - target: Gliela metto via io.
          meaning: I’ll box it for you.
        - target: Ne basta uno?
          meaning: Is one enough?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: Meglio due.
              english: Two would be better.
