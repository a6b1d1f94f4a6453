healthTitle:
  target: Informazioni mediche
  english: Medical information
addressTitle:
  target: Indirizzo
  english: Address
precaution:
  target: Per favore, usate padelle, taglieri e utensili puliti.
  english: Please use clean pans, boards and utensils.
groups:
  allergy:
    title:
      target: Grave allergia alimentare
      english: Severe food allergy
    statements:
      self:
        target: 'Ho una grave allergia. Non devo mangiare né bere nulla che contenga:'
        english: 'I have a severe allergy. I must not eat or drink anything containing:'
      son:
        target: 'Mio figlio ha una grave allergia. Non deve mangiare né bere nulla che contenga:'
        english: 'My son has a severe allergy. He must not eat or drink anything containing:'
      daughter:
        target: 'Mia figlia ha una grave allergia. Non deve mangiare né bere nulla che contenga:'
        english: 'My daughter has a severe allergy. She must not eat or drink anything containing:'
      malePartner:
        target: 'Il mio compagno ha una grave allergia. Non deve mangiare né bere nulla che contenga:'
        english: 'My partner has a severe allergy. He must not eat or drink anything containing:'
      femalePartner:
        target: 'La mia compagna ha una grave allergia. Non deve mangiare né bere nulla che contenga:'
        english: 'My partner has a severe allergy. She must not eat or drink anything containing:'
  coeliac:
    title:
      target: Celiachia
      english: Coeliac disease
    statements:
      self:
        target: 'Sono celiaco. Non devo mangiare né bere nulla che contenga:'
        english: 'I have coeliac disease. I must not eat or drink anything containing:'
        feminineForm: 'Sono celiaca. Non devo mangiare né bere nulla che contenga:'
      son:
        target: 'Mio figlio è celiaco. Non deve mangiare né bere nulla che contenga:'
        english: 'My son has coeliac disease. He must not eat or drink anything containing:'
      daughter:
        target: 'Mia figlia è celiaca. Non deve mangiare né bere nulla che contenga:'
        english: 'My daughter has coeliac disease. She must not eat or drink anything containing:'
      malePartner:
        target: 'Il mio compagno è celiaco. Non deve mangiare né bere nulla che contenga:'
        english: 'My partner has coeliac disease. He must not eat or drink anything containing:'
      femalePartner:
        target: 'La mia compagna è celiaca. Non deve mangiare né bere nulla che contenga:'
        english: 'My partner has coeliac disease. She must not eat or drink anything containing:'
  intolerance:
    title:
      target: Intolleranza alimentare
      english: Food intolerance
    statements:
      self:
        target: 'Ho un’intolleranza. Sto male se mangio o bevo:'
        english: 'I have an intolerance. I get ill if I eat or drink:'
      son:
        target: 'Mio figlio ha un’intolleranza. Sta male se mangia o beve:'
        english: 'My son has an intolerance. He gets ill if he eats or drinks:'
      daughter:
        target: 'Mia figlia ha un’intolleranza. Sta male se mangia o beve:'
        english: 'My daughter has an intolerance. She gets ill if she eats or drinks:'
      malePartner:
        target: 'Il mio compagno ha un’intolleranza. Sta male se mangia o beve:'
        english: 'My partner has an intolerance. He gets ill if he eats or drinks:'
      femalePartner:
        target: 'La mia compagna ha un’intolleranza. Sta male se mangia o beve:'
        english: 'My partner has an intolerance. She gets ill if she eats or drinks:'
  diet:
    title:
      target: Regime alimentare
      english: Diet
    statements:
      self:
        target: 'Per scelta o per motivi religiosi, non consumo:'
        english: 'By choice or for religious reasons, I do not eat or drink:'
      son:
        target: 'Per scelta o per motivi religiosi, mio figlio non consuma:'
        english: 'By choice or for religious reasons, my son does not eat or drink:'
      daughter:
        target: 'Per scelta o per motivi religiosi, mia figlia non consuma:'
        english: 'By choice or for religious reasons, my daughter does not eat or drink:'
      malePartner:
        target: 'Per scelta o per motivi religiosi, il mio compagno non consuma:'
        english: 'By choice or for religious reasons, my partner does not eat or drink:'
      femalePartner:
        target: 'Per scelta o per motivi religiosi, la mia compagna non consuma:'
        english: 'By choice or for religious reasons, my partner does not eat or drink:'
  condition:
    title:
      target: Condizioni di salute
      english: Medical conditions
    statements:
      self:
        target: 'Le mie condizioni di salute:'
        english: 'My medical conditions:'
      son:
        target: 'Le condizioni di salute di mio figlio:'
        english: 'My son’s medical conditions:'
      daughter:
        target: 'Le condizioni di salute di mia figlia:'
        english: 'My daughter’s medical conditions:'
      malePartner:
        target: 'Le condizioni di salute del mio compagno:'
        english: 'My partner’s medical conditions:'
      femalePartner:
        target: 'Le condizioni di salute della mia compagna:'
        english: 'My partner’s medical conditions:'
  medicine:
    title:
      target: Farmaci
      english: Medicines
    statements:
      self:
        target: 'Prendo:'
        english: 'I take:'
      son:
        target: 'Mio figlio prende:'
        english: 'My son takes:'
      daughter:
        target: 'Mia figlia prende:'
        english: 'My daughter takes:'
      malePartner:
        target: 'Il mio compagno prende:'
        english: 'My partner takes:'
      femalePartner:
        target: 'La mia compagna prende:'
        english: 'My partner takes:'
  medicineAllergy:
    title:
      target: Allergia ai farmaci
      english: Allergy to medicines
    statements:
      self:
        target: 'Sono allergico a queste sostanze, che non mi devono essere somministrate:'
        english: 'I am allergic to these substances and must not be given them:'
        feminineForm: 'Sono allergica a queste sostanze, che non mi devono essere somministrate:'
      son:
        target: 'Mio figlio è allergico a queste sostanze, che non gli devono essere somministrate:'
        english: 'My son is allergic to these substances and must not be given them:'
      daughter:
        target: 'Mia figlia è allergica a queste sostanze, che non le devono essere somministrate:'
        english: 'My daughter is allergic to these substances and must not be given them:'
      malePartner:
        target: 'Il mio compagno è allergico a queste sostanze, che non gli devono essere somministrate:'
        english: 'My partner is allergic to these substances and must not be given them:'
      femalePartner:
        target: 'La mia compagna è allergica a queste sostanze, che non le devono essere somministrate:'
        english: 'My partner is allergic to these substances and must not be given them:'
  access:
    title:
      target: Esigenze di accessibilità
      english: Access needs
    statements:
      self:
        target: 'Le mie esigenze di accessibilità:'
        english: 'My access needs:'
      son:
        target: 'Le esigenze di accessibilità di mio figlio:'
        english: 'My son’s access needs:'
      daughter:
        target: 'Le esigenze di accessibilità di mia figlia:'
        english: 'My daughter’s access needs:'
      malePartner:
        target: 'Le esigenze di accessibilità del mio compagno:'
        english: 'My partner’s access needs:'
      femalePartner:
        target: 'Le esigenze di accessibilità della mia compagna:'
        english: 'My partner’s access needs:'
questions:
  allergy:
    target: Questo piatto è privo di tutti gli ingredienti indicati qui, anche in tracce?
    english: Is this dish free of all the ingredients listed here, even traces?
    responses:
      - target: Non ne contiene nessuno, neanche in tracce.
        english: It contains none of them, not even traces.
        suitability: suitable
      - target: Ne contiene almeno uno, o potrebbe contenerlo.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Non lo so, chiedo in cucina.
        english: I don’t know. I’ll ask the kitchen.
        suitability: unknown
  diet:
    target: Questo piatto è privo di tutti gli ingredienti indicati qui?
    english: Is this dish free of all the ingredients listed here?
    responses:
      - target: Non ne contiene nessuno.
        english: It contains none of them.
        suitability: suitable
      - target: Ne contiene almeno uno, o potrebbe contenerlo.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Non lo so, chiedo in cucina.
        english: I don’t know. I’ll ask the kitchen.
        suitability: unknown
  health:
    target: Per favore, tenga conto di tutto questo prima di somministrare qualsiasi farmaco o cura.
    english: Please take all of this into account before giving any medicine or treatment.
    responses:
      - target: Ho letto tutto, ne terrò conto.
        english: I’ve read it all and will take it into account.
      - target: Devo prima sentire un medico.
        english: I need to ask a doctor first.
      - target: Mi mostri le confezioni dei farmaci.
        english: Show me the medicine packets.
  access:
    target: Può dare una mano?
    english: Can you help?
    responses:
      - target: Certo, mi dica come.
        english: Of course. Tell me how.
      - target: Aspetti qui, chiamo un collega.
        english: Wait here. I’ll call a colleague.
      - target: Mi dispiace, qui non è possibile.
        english: I’m sorry, it isn’t possible here.
  address:
    target: Per favore, mi porti a questo indirizzo.
    english: Please take me to this address.
    responses:
      - target: Va bene, salga.
        english: All right, get in.
      - target: Non lo conosco, lo cerco sul navigatore.
        english: I don’t know it. I’ll look it up on the satnav.
      - target: Mi dispiace, non posso arrivare fin lì.
        english: I’m sorry, I can’t get there.
items:
  gluten:
    target: glutine
    english: gluten
    detail:
      target: 'Grano, orzo, segale, avena e farro: anche pane, pasta, pangrattato, farina nei sughi e birra.'
      english: 'Wheat, barley, rye, oats and spelt: also bread, pasta, breadcrumbs, flour in sauces and beer.'
  wheat:
    target: grano
    english: wheat
    detail:
      target: Anche farina, semola, farro, pane, pasta e pangrattato.
      english: Also flour, semolina, spelt, bread, pasta and breadcrumbs.
  buckwheat:
    target: grano saraceno
    english: buckwheat
    detail:
      target: Anche pizzoccheri, polenta taragna e alcune farine senza glutine.
      english: Also pizzoccheri, polenta taragna and some gluten-free flours.
  peanuts:
    target: arachidi
    english: peanuts
    detail:
      target: Anche noccioline americane, burro di arachidi e olio di arachidi per friggere.
      english: Also monkey nuts, peanut butter and peanut oil for frying.
  tree_nuts:
    target: frutta a guscio
    english: tree nuts
    detail:
      target: 'Mandorle, nocciole, noci, anacardi, pistacchi, noci pecan, del Brasile e macadamia, e pinoli: anche in pesto, mortadella, torrone e
        gianduia.'
      english: 'Almonds, hazelnuts, walnuts, cashews, pistachios, pecans, Brazil nuts, macadamias and pine nuts: also in pesto, mortadella, nougat
        and gianduia.'
  walnut:
    target: noci
    english: walnuts
    detail:
      target: Anche salsa di noci, nocino e alcuni tipi di pesto.
      english: Also walnut sauce, walnut liqueur and some kinds of pesto.
  cashew:
    target: anacardi
    english: cashews
    detail:
      target: Spesso presenti nel pesto pronto.
      english: Often found in ready-made pesto.
  milk:
    target: latte e derivati
    english: milk and dairy
    detail:
      target: Anche burro, panna, formaggio, parmigiano, besciamella, pesto e prodotti senza lattosio.
      english: Also butter, cream, cheese, Parmesan, béchamel, pesto and lactose-free products.
  egg:
    target: uova
    english: eggs
    detail:
      target: Anche pasta all’uovo, maionese, impanature, creme e il lisozima del grana.
      english: Also egg pasta, mayonnaise, breaded coatings, custards and the lysozyme in Grana cheese.
  fish:
    target: pesce
    english: fish
    detail:
      target: Anche acciughe, colatura, bottarga, salsa tonnata e brodo di pesce.
      english: Also anchovies, anchovy sauce, cured roe, tuna sauce and fish stock.
  shellfish:
    target: crostacei e molluschi
    english: crustaceans and molluscs
    detail:
      target: Gamberi, scampi, granchio, aragosta, cozze, vongole, ostriche, calamari, seppie e polpo, anche nel brodo.
      english: Prawns, langoustines, crab, lobster, mussels, clams, oysters, squid, cuttlefish and octopus, in stock too.
  crustaceans:
    target: crostacei
    english: crustaceans
    detail:
      target: Gamberi, scampi, canocchie, granchio, astice e aragosta, anche nel brodo.
      english: Prawns, langoustines, mantis shrimps, crab, lobster and spiny lobster, in stock too.
  prawn:
    target: gamberi
    english: prawns
    detail:
      target: Anche gamberetti, mazzancolle, scampi e il loro brodo.
      english: Also shrimps, king prawns, langoustines and their stock.
  crab:
    target: granchio
    english: crab
    detail:
      target: Anche granseola, moeche e surimi.
      english: Also spider crab, soft-shell crabs and surimi.
  molluscs:
    target: molluschi
    english: molluscs
    detail:
      target: Cozze, vongole, ostriche, capesante, calamari, seppie, polpo, lumache e nero di seppia.
      english: Mussels, clams, oysters, scallops, squid, cuttlefish, octopus, snails and cuttlefish ink.
  soy:
    target: soia
    english: soya
    detail:
      target: Anche salsa di soia, tofu, lecitina, farina e olio di soia.
      english: Also soy sauce, tofu, and soya lecithin, flour and oil.
  sesame:
    target: sesamo
    english: sesame
    detail:
      target: Semi, olio e pasta di sesamo, anche su pane e grissini.
      english: Sesame seeds, oil and paste, on bread and breadsticks too.
  celery:
    target: sedano
    english: celery
    detail:
      target: Anche nel soffritto, nel ragù, nel brodo e nel dado.
      english: Also in soffritto, ragù, stock and stock cubes.
  mustard:
    target: senape
    english: mustard
    detail:
      target: Anche nella mostarda di frutta, nella maionese e nelle salse.
      english: Also in fruit mostarda, mayonnaise and sauces.
  sulphites:
    target: solfiti
    english: sulphites
    detail:
      target: Anche in vino, aceto, frutta essiccata e gamberi.
      english: Also in wine, vinegar, dried fruit and prawns.
  lupin:
    target: lupini
    english: lupin
    detail:
      target: Anche la farina di lupino in pane, dolci e prodotti senza glutine.
      english: Also lupin flour in bread, cakes and gluten-free products.
  lactose:
    target: lattosio
    english: lactose
    detail:
      target: Latte, panna, gelato e formaggi freschi come mozzarella, ricotta e mascarpone.
      english: Milk, cream, ice cream and fresh cheeses such as mozzarella, ricotta and mascarpone.
  vegetarian:
    target: carne, pesce e frutti di mare
    english: meat, fish and seafood
    detail:
      target: 'Dieta vegetariana: niente salumi, brodo di carne, strutto, acciughe, gelatina né caglio animale.'
      english: 'Vegetarian diet: no cured meats, meat stock, lard, anchovies, gelatine or animal rennet.'
  vegan:
    target: carne, pesce, frutti di mare, uova, latticini e miele
    english: meat, fish, seafood, eggs, dairy and honey
    detail:
      target: 'Dieta vegana: niente di origine animale, nemmeno burro, parmigiano, pasta all’uovo, strutto o brodo di carne.'
      english: 'Vegan diet: nothing from animals, not even butter, Parmesan, egg pasta, lard or meat stock.'
  halal:
    target: maiale, alcol e carne non halal
    english: pork, alcohol and meat that is not halal
    detail:
      target: 'Dieta halal: niente salumi, strutto, gelatina animale, né vino o liquore in cottura.'
      english: 'Halal diet: no cured meats, lard or animal gelatine, and no wine or liqueur in cooking.'
  kosher:
    target: maiale, crostacei, molluschi, carne non kosher e carne insieme a latticini
    english: pork, shellfish, meat that is not kosher, and meat with dairy
    detail:
      target: 'Dieta kosher: niente strutto, gelatina animale, né pesci senza pinne e squame.'
      english: 'Kosher diet: no lard, animal gelatine, or fish without fins and scales.'
  pork:
    target: maiale
    english: pork
    detail:
      target: Anche prosciutto, salame, pancetta, guanciale, salsiccia, cinghiale, strutto e gelatina.
      english: Also ham, salami, pancetta, guanciale, sausage, wild boar, lard and gelatine.
  alcohol:
    target: alcol
    english: alcohol
    detail:
      target: Anche il vino in sughi e risotti e il liquore nei dolci.
      english: Also wine in sauces and risottos, and liqueur in desserts.
  wheelchair:
    target: sedia a rotelle
    english: wheelchair
    detail:
      target: Serve un accesso senza gradini.
      english: Step-free access is needed.
  limited_walking:
    target: difficoltà a camminare
    english: difficulty walking
    detail:
      target: Servono un percorso breve, senza scale, e un posto a sedere.
      english: A short route without stairs and a seat are needed.
  blind:
    target: cecità
    english: blindness
    detail:
      target: È utile spiegare a voce e offrire il braccio.
      english: It helps to explain aloud and offer an arm.
  low_vision:
    target: ipovisione
    english: low vision
    detail:
      target: È utile leggere ad alta voce o scrivere in grande.
      english: It helps to read aloud or write in large letters.
  deaf:
    target: sordità
    english: deafness
    detail:
      target: Per favore, comunichi per iscritto.
      english: Please communicate in writing.
  hard_of_hearing:
    target: udito ridotto
    english: reduced hearing
    detail:
      target: Per favore, parli in modo chiaro e stando di fronte, oppure scriva.
      english: Please speak clearly and face to face, or write.
  assistance_dog:
    target: cane da assistenza
    english: assistance dog
    detail:
      target: Il cane è addestrato e deve restare con la persona che assiste.
      english: The dog is trained and must stay with the person it assists.
