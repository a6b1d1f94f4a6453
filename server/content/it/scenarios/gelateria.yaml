note: >-
  Choose the size first, often paying at the till, and then name your flavours at the counter. Even a small one usually comes with two.
  Scoops are often shared between tubs, so mention any allergy before you are served.
sections:
  Choosing:
    pay-till-first:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Faccio prima lo scontrino?
      english: Do I pay at the till first?
      responses:
        - target: Sì, poi sceglie i gusti.
          meaning: Yes, then choose your flavours.
        - target: No, paga dopo.
          meaning: No, you pay afterwards.
    cone-tub:
      speakerRole: staff
      target: Cono o coppetta?
      english: Cone or tub?
      responses:
        - target: Un cono piccolo.
          meaning: A small cone.
        - target: Una coppetta media.
          meaning: A medium tub.
    how-many-flavours:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: number
      target: Quanti gusti posso scegliere?
      english: How many flavours can I have?
      responses:
        - target: Due nel piccolo.
          meaning: Two in the small one.
        - target: Fino a tre.
          meaning: Up to three.
    which-flavours:
      speakerRole: staff
      target: Che gusti?
      english: Which flavours?
      responses:
        - target: Nocciola e cioccolato.
          meaning: Hazelnut and chocolate.
        - target: Fragola e limone.
          meaning: Strawberry and lemon.
    may-taste-pistachio:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Posso assaggiare il pistacchio?
      english: May I taste the pistachio?
      responses:
        - target: Ecco la palettina.
          meaning: Here’s a little spoon.
        - target: Non facciamo assaggi.
          meaning: We don’t do tasters.
    make-ice-cream-yourselves:
      target: Lo fate voi il gelato?
      english: Do you make the ice cream yourselves?
      responses:
        - target: Ogni mattina, qui dietro.
          meaning: Every morning, in the back.
        - target: Arriva dal nostro laboratorio.
          meaning: It comes from our own kitchen.
    whats-difference-between-crema:
      target: Che differenza c’è tra crema e fiordilatte?
      english: What’s the difference between crema and fiordilatte?
      responses:
        - target: La crema ha le uova.
          meaning: Crema has eggs.
        - target: Il fiordilatte sa solo di latte.
          meaning: Fiordilatte just tastes of milk.
    which-flavours-season:
      isKeyPhrase: true
      target: Quali sono i gusti di stagione?
      english: Which flavours are in season?
      responses:
        - target: Fico e melone.
          meaning: Fig and melon.
        - target: Castagna e mandarino.
          meaning: Chestnut and mandarin.
    what-goes-well-dark:
      target: Cosa sta bene con il fondente?
      english: What goes well with dark chocolate?
      responses:
        - target: Il lampone.
          meaning: Raspberry.
        - target: Io ci metto la pera.
          meaning: I have it with pear.
    whipped-cream:
      speakerRole: staff
      target: Panna?
      english: Whipped cream?
      responses:
        - target: Sì, un po’.
          meaning: Yes, a little.
        - target: Si paga a parte?
          meaning: Does it cost extra?
    lemon-granita:
      target: Una granita al limone.
      english: A lemon granita.
      responses:
        - target: Con la cannuccia?
          meaning: With a straw?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: Con il cucchiaino.
              english: With a spoon.
        - target: Oggi solo caffè o mandorla.
          meaning: Only coffee or almond today.
    ice-cream-espresso-poured:
      target: Un affogato al caffè.
      english: Ice cream with espresso poured over it.
      responses:
        - target: Con crema o vaniglia?
          meaning: With custard or vanilla ice cream?
          answers:
            - target: Crema, grazie.
              english: Custard, please.
            - target: Vaniglia, grazie.
              english: Vanilla, please.
        - target: Non abbiamo la macchina del caffè.
          meaning: We don’t have a coffee machine.
  Allergies:
    sorbet-milk-free:
      dietaryRestriction: milk
      target: Questo sorbetto è senza latte?
      english: Is this sorbet milk-free?
      responses:
        - target: È senza latte, uso una paletta pulita.
          meaning: It’s milk-free. I’ll use a clean scoop.
          suitability: unknown
        - target: Contiene un po’ di latte.
          meaning: It contains a little milk.
          suitability: unsuitable
        - target: Non lo so, guardo gli ingredienti.
          meaning: I don’t know. I’ll check the ingredients.
          suitability: unknown
    ice-cream-cones-suitable:
      dietaryRestriction: coeliac
      target: Avete gelato e coni adatti ai celiaci?
      english: Do you have ice cream and cones suitable for coeliacs?
      responses:
        - target: Sì, senza glutine e tenuti a parte.
          meaning: Yes, gluten-free and kept separate.
          suitability: unknown
        - target: No, c’è contaminazione con le cialde.
          meaning: No, there’s contamination from the wafers.
          suitability: unsuitable
        - target: Non saprei, chiedo al gelatiere.
          meaning: I’m not sure. I’ll ask the maker.
          suitability: unknown
    flavour-traces-nuts:
      dietaryRestriction: tree_nuts
      target: Questo gusto può avere tracce di frutta a guscio?
      english: Could this flavour have traces of nuts?
      responses:
        - target: Nessuna traccia, è prodotto a parte.
          meaning: No traces. It’s made separately.
          suitability: unknown
        - target: Può averne, la macchina è la stessa.
          meaning: It may. We use the same machine.
          suitability: unsuitable
        - target: Non lo so, controllo il registro.
          meaning: I don’t know. I’ll check the allergen book.
          suitability: unknown
    alcohol-zabaglione:
      target: C’è liquore nello zabaione?
      english: Is there alcohol in the zabaglione?
      responses:
        - target: Sì, il marsala.
          meaning: Yes, Marsala.
        - target: Sì, per i bimbi meglio la crema.
          meaning: Yes. Crema is better for children.
  Taking it away:
    smaller-cone-children:
      target: Fate un cono più piccolo per i bambini?
      english: Do you do a smaller cone for children?
      responses:
        - target: Sì, con un gusto solo.
          meaning: Yes, with one flavour.
        - target: Questo è il più piccolo.
          meaning: This is the smallest.
    before-make-how-much:
      isKeyPhrase: true
      answerInput: price
      target: Prima di prepararlo, mi dice quanto costa quel cono?
      english: Before you make it, how much is that cone?
      responses:
        - target: Tre e cinquanta.
          meaning: Three fifty.
        - target: Quello grande sei e cinquanta.
          meaning: The big one is six fifty.
    half-kilo-tub-take:
      target: Una vaschetta da mezzo chilo.
      english: A half-kilo tub to take home.
      responses:
        - target: Deve fare molta strada?
          meaning: Do you have far to go?
          answers:
            - target: No, pochi minuti.
              english: No, a few minutes.
            - target: Circa {time}.
              english: About {time}.
              slots: {time: minute_count=30}
        - target: Vuole anche dei coni?
          meaning: Would you like some cones too?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    sit-down-cone:
      target: Possiamo sederci con il cono?
      english: Can we sit down with a cone?
      responses:
        - target: Sulle panchine sì.
          meaning: On the benches, yes.
        - target: Ai tavoli si paga il servizio.
          meaning: There’s a service charge at the tables.
    napkin-dripping:
      target: Mi dà un tovagliolino? Sta colando.
      english: Can I have a napkin? It’s dripping.
      responses:
        - target: Sono lì sul banco.
          meaning: They’re on the counter.
        - target: Lo metta in questa coppetta.
          meaning: Put it in this tub.
