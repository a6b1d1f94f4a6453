note: >-
  Tell the waiter before you order, and show the phrase so that it can be taken to the kitchen. Restaurants must have allergen information,
  so ask for the “elenco degli allergeni”. If an answer is unsure, choose something else, and always carry your own medication.
sections:
  Before ordering:
    severe-food-allergy-may:
      target: Ho un’allergia alimentare grave, posso parlare con il cuoco?
      english: I have a severe food allergy. May I speak to the chef?
      responses:
        - target: Lo chiamo subito.
          meaning: I’ll get him now.
        - target: Mi scriva l’allergia, avviso io la cucina.
          meaning: Write down the allergy and I’ll tell the kitchen.
    may-see-allergen-list:
      intent: ask_allergen_list
      target: Posso vedere l’elenco degli allergeni?
      english: May I see the allergen list?
      responses:
        - target: Glielo porto.
          meaning: I’ll bring it.
        - target: Sono i numeri accanto ai piatti.
          meaning: They’re the numbers beside the dishes.
    allergies-intolerances:
      speakerRole: staff
      target: Avete allergie o intolleranze?
      english: Any allergies or intolerances?
      responses:
        - target: Sì, è tutto scritto qui.
          meaning: Yes, it’s all written here.
        - target: No, nessuna.
          meaning: No, none.
    state-food-allergy:
      intent: state_food_allergy
      target: 'Ho una grave allergia a questo ingrediente: {food}. Il piatto ne contiene, anche in tracce?'
      english: I have a severe allergy to {food}. Does the dish contain any, even traces?
      slots: {food: food}
      responses:
        - target: Non ne contiene, neanche in tracce.
          meaning: It contains none, not even traces.
        - target: Ne contiene o può contenerne, lo eviti.
          meaning: It contains some, or may do. Avoid it.
        - target: Non lo so, chiedo in cucina.
          meaning: I don’t know. I’ll ask the kitchen.
    state-child-food-allergy:
      intent: state_child_food_allergy
      target: 'Mio figlio ha una grave allergia a questo ingrediente: {food}. Il piatto ne contiene, anche in tracce?'
      english: My son has a severe allergy to {food}. Does the dish contain any, even traces?
      slots: {food: food=egg}
      responses:
        - target: Non ne contiene, neanche in tracce.
          meaning: It contains none, not even traces.
        - target: Ne contiene o può contenerne, non glielo dia.
          meaning: It contains some, or may do. Don’t give it to him.
        - target: Non lo so, chiedo al cuoco.
          meaning: I don’t know. I’ll ask the chef.
    daughter-food-allergy:
      target: 'Mia figlia ha una grave allergia a questo ingrediente: {food}. Il piatto ne contiene, anche in tracce?'
      english: My daughter has a severe allergy to {food}. Does the dish contain any, even traces?
      slots: {food: food=egg}
      responses:
        - target: Non ne contiene, neanche in tracce.
          meaning: It contains none, not even traces.
        - target: Ne contiene o può contenerne, non glielo dia.
          meaning: It contains some, or may do. Don’t give it to her.
        - target: Non lo so, chiedo al cuoco.
          meaning: I don’t know. I’ll ask the chef.
    ask-dish-ingredients:
      intent: ask_dish_ingredients
      target: Che cosa c’è in questo piatto?
      english: What’s in this dish?
      responses:
        - target: Le scrivo gli ingredienti.
          meaning: I’ll write down the ingredients.
        - target: C’è qualcosa che non può mangiare?
          meaning: Is there something you can’t eat?
          answers:
            - target: Non posso mangiare {food}.
              english: I can’t eat {food}.
              slots: {food: food}
            - target: No, mangio tutto.
              english: No, I eat everything.
    ask-contains-food:
      intent: ask_contains_food
      target: Questo contiene {food}?
      english: Does this contain {food}?
      slots: {food: food=milk}
      responses:
        - target: Sì, ne contiene.
          meaning: Yes, it does.
        - target: Nella ricetta no, ma non escludo tracce.
          meaning: Not in the recipe, but I can’t rule out traces.
        - target: Non lo so, controllo.
          meaning: I don’t know. I’ll check.
    state-food-intolerance:
      intent: state_food_intolerance
      target: 'Ho un’intolleranza a questo ingrediente: {food}.'
      english: I have an intolerance to {food}.
      slots: {food: food=onion}
      responses:
        - target: Avviso la cucina.
          meaning: I’ll tell the kitchen.
        - target: Anche in piccole quantità?
          meaning: Even in small amounts?
          answers:
            - target: Sì, anche poco mi fa male.
              english: Yes, even a little makes me ill.
            - target: No, le tracce non sono un problema.
              english: No, traces aren’t a problem.
    state-food-avoided:
      intent: state_food_avoided
      target: Non mangio {food}.
      english: I don’t eat {food}.
      slots: {food: food=pork}
      responses:
        - target: Le indico i piatti che può prendere.
          meaning: I’ll show you which dishes you can have.
        - target: È un’allergia?
          meaning: Is it an allergy?
          answers:
            - target: Sì, un’allergia grave.
              english: Yes, a severe allergy.
            - target: No, è una scelta.
              english: No, it’s a choice.
    ask-check-with-chef:
      intent: ask_check_with_chef
      target: Può chiedere al cuoco, per favore?
      english: Could you check with the chef, please?
      responses:
        - target: Vado subito.
          meaning: I’ll go now.
        - target: Il cuoco non può garantirlo.
          meaning: The chef can’t guarantee it.
    use-clean-pans-utensils:
      intent: ask_clean_utensils
      target: Potete usare padelle, taglieri e utensili puliti?
      english: Can you use clean pans, boards and utensils?
      responses:
        - target: Sì, lo prepariamo a parte.
          meaning: Yes, we’ll prepare it separately.
        - target: Non possiamo evitare contaminazioni.
          meaning: We can’t prevent cross-contamination.
  Gluten:
    coeliac-disease-no-gluten:
      dietaryRestriction: coeliac
      target: 'Ho la celiachia: niente glutine, neanche in tracce. Questo piatto è senza glutine?'
      english: 'I have coeliac disease: no gluten, not even traces. Is this dish gluten-free?'
      responses:
        - target: Non contiene glutine, neanche in tracce, ed è preparato a parte.
          meaning: It has no gluten, not even traces, and is prepared separately.
          suitability: unknown
        - target: Contiene glutine, non può mangiarlo.
          meaning: It contains gluten. You can’t eat it.
          suitability: unsuitable
        - target: Non lo so, chiedo in cucina.
          meaning: I don’t know. I’ll ask the kitchen.
          suitability: unknown
    cook-gluten-free-pasta:
      dietaryRestriction: coeliac
      target: La pasta senza glutine la cuocete in acqua e pentola separate?
      english: Do you cook gluten-free pasta in separate water and a separate pan?
      responses:
        - target: Acqua, pentola e scolapasta sono separati.
          meaning: The water, pan and colander are separate.
          suitability: unknown
        - target: Usiamo la stessa acqua dell’altra pasta.
          meaning: We use the same water as for the other pasta.
          suitability: unsuitable
        - target: Devo verificare con il cuoco.
          meaning: I need to check with the chef.
          suitability: unknown
    fryer-used-only-gluten:
      dietaryRestriction: coeliac
      target: La friggitrice è usata solo per cibi senza glutine?
      english: Is the fryer used only for gluten-free food?
      responses:
        - target: È riservata ai cibi senza glutine.
          meaning: It’s kept for gluten-free food.
          suitability: unknown
        - target: Ci friggiamo anche cibi con glutine.
          meaning: We fry food containing gluten in it too.
          suitability: unsuitable
        - target: Non saprei, mi informo.
          meaning: I’m not sure. I’ll find out.
          suitability: unknown
    ask-gluten-free-options:
      intent: ask_gluten_free_options
      target: Avete piatti senza glutine?
      english: Do you have gluten-free dishes?
      responses:
        - target: Sì. Ha la celiachia?
          meaning: Yes. Do you have coeliac disease?
          answers:
            - target: Sì, niente glutine, neanche in tracce.
              english: Yes, no gluten, not even traces.
            - target: No, è un’intolleranza.
              english: No, it’s an intolerance.
        - target: No, non possiamo evitare contaminazioni.
          meaning: No, we can’t prevent cross-contamination.
  Peanuts and nuts:
    severe-peanut-allergy-dish:
      dietaryRestriction: peanuts
      target: Ho una grave allergia alle arachidi. Questo piatto ne contiene, anche in tracce?
      english: I have a severe peanut allergy. Does this dish contain any, even traces?
      responses:
        - target: Non contiene arachidi, neanche in tracce.
          meaning: It has no peanuts, not even traces.
          suitability: unknown
        - target: Può contenere arachidi, lo eviti.
          meaning: It may contain peanuts. Avoid it.
          suitability: unsuitable
        - target: Non lo so, controllo gli allergeni.
          meaning: I don’t know. I’ll check the allergens.
          suitability: unknown
    use-peanut-oil-frying:
      dietaryRestriction: peanuts
      target: Usate olio di arachidi per friggere o cucinare?
      english: Do you use peanut oil for frying or cooking?
      responses:
        - target: Non usiamo mai olio di arachidi.
          meaning: We never use peanut oil.
          suitability: unknown
        - target: Friggiamo in olio di arachidi.
          meaning: We fry in peanut oil.
          suitability: unsuitable
        - target: Non so che olio sia, controllo.
          meaning: I don’t know which oil it is. I’ll check.
          suitability: unknown
    severe-allergy-tree-nuts:
      dietaryRestriction: tree_nuts
      target: Ho una grave allergia alla frutta a guscio, come noci, nocciole, mandorle e pistacchi. Questo piatto ne contiene, anche in tracce?
      english: I have a severe allergy to tree nuts, such as walnuts, hazelnuts, almonds and pistachios. Does this dish contain any, even traces?
      responses:
        - target: Niente frutta a guscio, neanche in tracce.
          meaning: No tree nuts, not even traces.
          suitability: unknown
        - target: Contiene frutta a guscio.
          meaning: It contains tree nuts.
          suitability: unsuitable
        - target: Non lo so, chiedo al cuoco.
          meaning: I don’t know. I’ll ask the chef.
          suitability: unknown
    pine-nuts-cashews-other:
      dietaryRestriction: tree_nuts
      target: Nel sugo o nel ripieno ci sono pinoli, anacardi o altra frutta a guscio?
      english: Are there pine nuts, cashews or other nuts in the sauce or filling?
      responses:
        - target: Né pinoli né altra frutta a guscio.
          meaning: No pine nuts or any other nuts.
          suitability: unknown
        - target: C’è il pesto, con pinoli e anacardi.
          meaning: There’s pesto, with pine nuts and cashews.
          suitability: unsuitable
        - target: Devo leggere l’etichetta.
          meaning: I need to read the label.
          suitability: unknown
  Milk and egg:
    milk-protein-allergy-not:
      dietaryRestriction: milk
      target: Ho un’allergia alle proteine del latte, non un’intolleranza al lattosio. Questo piatto contiene latte o derivati, anche in tracce?
      english: I have a milk protein allergy, not lactose intolerance. Does this dish contain milk or any dairy, even traces?
      responses:
        - target: Non contiene latte né derivati, neanche in tracce.
          meaning: It has no milk or dairy, not even traces.
          suitability: unknown
        - target: Contiene derivati del latte.
          meaning: It contains dairy.
          suitability: unsuitable
        - target: Non lo so, verifico in cucina.
          meaning: I don’t know. I’ll check in the kitchen.
          suitability: unknown
    add-butter-cream-grated:
      dietaryRestriction: milk
      target: Aggiungete burro, panna o formaggio grattugiato?
      english: Do you add butter, cream or grated cheese?
      responses:
        - target: Solo olio, nessun latticino.
          meaning: Only oil, no dairy at all.
          suitability: unknown
        - target: Il burro è già dentro.
          meaning: The butter is already in it.
          suitability: unsuitable
        - target: Devo chiedere a chi lo prepara.
          meaning: I need to ask whoever makes it.
          suitability: unknown
    egg-allergy-dish-contain:
      dietaryRestriction: egg
      target: Ho un’allergia alle uova. Questo piatto ne contiene, anche in tracce?
      english: I have an egg allergy. Does this dish contain any, even traces?
      responses:
        - target: Non contiene uova, neanche in tracce.
          meaning: It has no egg, not even traces.
          suitability: unknown
        - target: Contiene uova.
          meaning: It contains egg.
          suitability: unsuitable
        - target: Non lo so, guardo la ricetta.
          meaning: I don’t know. I’ll look at the recipe.
          suitability: unknown
    egg-pasta-coating-cheese:
      dietaryRestriction: egg
      target: C’è uovo nella pasta, nell’impanatura o nel formaggio, come il lisozima del grana?
      english: Is there egg in the pasta, coating or cheese, such as the lysozyme in Grana?
      responses:
        - target: Non c’è uovo in nessun ingrediente.
          meaning: There’s no egg in any ingredient.
          suitability: unknown
        - target: C’è uovo, non lo prenda.
          meaning: There’s egg in it. Don’t have it.
          suitability: unsuitable
        - target: Per il formaggio devo controllare.
          meaning: I need to check the cheese.
          suitability: unknown
    ask-lactose-free-options:
      intent: ask_lactose_free_options
      target: Avete qualcosa senza lattosio?
      english: Do you have anything lactose-free?
      responses:
        - target: Sì, le indico i piatti senza lattosio.
          meaning: Yes, I’ll show you the lactose-free dishes.
        - target: No, usiamo latte e panna normali.
          meaning: No, we use ordinary milk and cream.
  Fish and shellfish:
    fish-allergy-dish-including:
      dietaryRestriction: fish
      target: Ho un’allergia al pesce. Ce n’è in questo piatto, anche nel brodo o in tracce?
      english: I have a fish allergy. Is there any in this dish, even in the stock or as traces?
      responses:
        - target: Niente pesce, né nel brodo né in tracce.
          meaning: No fish, neither in the stock nor as traces.
          suitability: unknown
        - target: È fatto con brodo di pesce.
          meaning: It’s made with fish stock.
          suitability: unsuitable
        - target: Non so che brodo usano, chiedo.
          meaning: I don’t know which stock they use. I’ll ask.
          suitability: unknown
    anchovies-anchovy-sauce-fish:
      dietaryRestriction: fish
      target: Nel condimento ci sono acciughe, colatura o bottarga?
      english: Are there anchovies, anchovy sauce or fish roe in the sauce or dressing?
      responses:
        - target: Non c’è nessun derivato del pesce.
          meaning: There’s nothing made from fish.
          suitability: unknown
        - target: Ci sono acciughe sciolte nel sugo.
          meaning: There are anchovies melted into the sauce.
          suitability: unsuitable
        - target: Non saprei, sento il cuoco.
          meaning: I’m not sure. I’ll ask the chef.
          suitability: unknown
    allergic-crustaceans-molluscs-dish:
      dietaryRestriction: shellfish
      target: Ho un’allergia a crostacei e molluschi, compresi calamari e polpo. Questo piatto ne contiene, anche in tracce?
      english: I’m allergic to crustaceans and molluscs, including squid and octopus. Does this dish contain any, even traces?
      responses:
        - target: Non contiene né crostacei né molluschi, neanche in tracce.
          meaning: It has no crustaceans or molluscs, not even traces.
          suitability: unknown
        - target: Contiene frutti di mare.
          meaning: It contains shellfish.
          suitability: unsuitable
        - target: Non lo so, vado a chiedere.
          meaning: I don’t know. I’ll go and ask.
          suitability: unknown
    cooked-same-oil-same:
      dietaryRestriction: shellfish
      target: Lo cuocete nello stesso olio o sulla stessa piastra di gamberi e calamari?
      english: Is it cooked in the same oil or on the same grill as prawns and squid?
      responses:
        - target: Si cuoce a parte, senza contatto.
          meaning: It’s cooked separately, with no contact.
          suitability: unknown
        - target: Si cuoce tutto insieme ai frutti di mare.
          meaning: It’s all cooked together with the shellfish.
          suitability: unsuitable
        - target: Devo verificare come lo cuociono.
          meaning: I need to check how they cook it.
          suitability: unknown
  Sesame and soya:
    sesame-allergy-sesame-seeds:
      dietaryRestriction: sesame
      target: Ho un’allergia al sesamo. Questo piatto contiene semi, olio o pasta di sesamo, anche in tracce?
      english: I have a sesame allergy. Does this dish contain sesame seeds, oil or paste, even traces?
      responses:
        - target: Non c’è sesamo in nessuna forma, neanche in tracce.
          meaning: There’s no sesame in any form, not even traces.
          suitability: unknown
        - target: Contiene sesamo.
          meaning: It contains sesame.
          suitability: unsuitable
        - target: Non lo so, guardo l’elenco.
          meaning: I don’t know. I’ll look at the list.
          suitability: unknown
    bread-breadsticks-sesame-even:
      dietaryRestriction: sesame
      target: Il pane o i grissini contengono sesamo, anche in tracce?
      english: Do the bread or breadsticks have sesame, even traces?
      responses:
        - target: Non contengono sesamo, neanche in tracce.
          meaning: They contain no sesame, not even traces.
          suitability: unknown
        - target: Hanno il sesamo sopra.
          meaning: They have sesame on top.
          suitability: unsuitable
        - target: Li compriamo fuori, non lo so.
          meaning: We buy them in, so I don’t know.
          suitability: unknown
    soya-allergy-dish-contain:
      dietaryRestriction: soy
      target: Ho un’allergia alla soia. Questo piatto ne contiene, anche in tracce?
      english: I have a soya allergy. Does this dish contain any, even traces?
      responses:
        - target: Non contiene soia, neanche in tracce.
          meaning: It has no soya, not even traces.
          suitability: unknown
        - target: Contiene soia.
          meaning: It contains soya.
          suitability: unsuitable
        - target: Non lo so, devo controllare.
          meaning: I don’t know. I need to check.
          suitability: unknown
    use-soya-oil-flour:
      dietaryRestriction: soy
      target: Usate olio di soia, farina di soia o lecitina di soia?
      english: Do you use soya oil, soya flour or soya lecithin?
      responses:
        - target: Non usiamo nessun derivato della soia.
          meaning: We use nothing made from soya.
          suitability: unknown
        - target: C’è la lecitina di soia.
          meaning: There’s soya lecithin in it.
          suitability: unsuitable
        - target: Devo leggere le confezioni.
          meaning: I need to read the packets.
          suitability: unknown
  Vegetarian and vegan:
    dont-eat-meat-cured:
      dietaryRestriction: vegetarian
      target: Non mangio carne, salumi né pesce. Questo piatto è vegetariano?
      english: I don’t eat meat, cured meats or fish. Is this dish vegetarian?
      responses:
        - target: È del tutto vegetariano.
          meaning: It’s completely vegetarian.
          suitability: unknown
        - target: Dentro c’è la pancetta.
          meaning: It has bacon in it.
          suitability: unsuitable
        - target: Non lo so, chiedo cosa c’è nel sugo.
          meaning: I don’t know. I’ll ask what’s in the sauce.
          suitability: unknown
    meat-stock-lard-cheese:
      dietaryRestriction: vegetarian
      target: Ci sono brodo di carne, strutto o formaggi con caglio animale?
      english: Is there meat stock, lard or cheese made with animal rennet?
      responses:
        - target: Non c’è nessuna di queste cose.
          meaning: There’s none of those in it.
          suitability: unknown
        - target: C’è il parmigiano, che ha caglio animale.
          meaning: There’s Parmesan, which has animal rennet.
          suitability: unsuitable
        - target: Sul caglio devo informarmi.
          meaning: I need to find out about the rennet.
          suitability: unknown
    dont-eat-meat-fish:
      dietaryRestriction: vegan
      target: Non mangio carne, pesce, uova, latticini né miele. Questo piatto è vegano?
      english: I don’t eat meat, fish, eggs, dairy or honey. Is this dish vegan?
      responses:
        - target: È vegano al cento per cento.
          meaning: It’s a hundred per cent vegan.
          suitability: unknown
        - target: Contiene ingredienti di origine animale.
          meaning: It contains animal ingredients.
          suitability: unsuitable
        - target: Non lo so, lo chiedo al cuoco.
          meaning: I don’t know. I’ll ask the chef.
          suitability: unknown
    make-egg-free-pasta:
      dietaryRestriction: vegan
      target: Potete farlo con pasta senza uova, senza burro e senza formaggio?
      english: Can you make it with egg-free pasta, no butter and no cheese?
      responses:
        - target: Lo facciamo tutto vegetale.
          meaning: We’ll make it entirely plant-based.
          suitability: unknown
        - target: Abbiamo solo pasta all’uovo.
          meaning: We only have egg pasta.
          suitability: unsuitable
        - target: Chiedo se si può fare.
          meaning: I’ll ask whether it can be done.
          suitability: unknown
    ask-vegetarian-options:
      intent: ask_vegetarian_options
      target: Avete piatti vegetariani?
      english: Do you have vegetarian dishes?
      responses:
        - target: Sì, il pesce lo mangia?
          meaning: Yes. Do you eat fish?
          answers:
            - target: No, né carne né pesce.
              english: No, neither meat nor fish.
            - target: Sì, il pesce sì.
              english: Yes, I do eat fish.
        - target: Solo i contorni.
          meaning: Only the side dishes.
    ask-vegan-options:
      intent: ask_vegan_options
      target: Avete piatti vegani?
      english: Do you have vegan dishes?
      responses:
        - target: Sì, sono segnati sul menù.
          meaning: Yes, they’re marked on the menu.
        - target: No, ma chiedo al cuoco cosa può fare.
          meaning: No, but I’ll ask the chef what can be done.
  Halal and kosher:
    only-eat-halal-meat:
      dietaryRestriction: halal
      target: Mangio solo halal. La carne è certificata halal?
      english: I only eat halal. Is the meat certified halal?
      responses:
        - target: È halal, ecco il certificato.
          meaning: It’s halal. Here’s the certificate.
          suitability: unknown
        - target: La nostra carne non è halal.
          meaning: Our meat isn’t halal.
          suitability: unsuitable
        - target: Non lo so, chiedo al titolare.
          meaning: I don’t know. I’ll ask the owner.
          suitability: unknown
    contain-pork-lard-gelatine:
      dietaryRestriction: halal
      target: Contiene maiale, strutto, gelatina, vino o liquore?
      english: Does it contain pork, lard, gelatine, wine or liqueur?
      responses:
        - target: Niente maiale, strutto, gelatina né alcol.
          meaning: No pork, lard, gelatine or alcohol.
          suitability: unknown
        - target: È cucinato con il vino.
          meaning: It’s cooked with wine.
          suitability: unsuitable
        - target: Devo controllare gli ingredienti.
          meaning: I need to check the ingredients.
          suitability: unknown
    only-eat-kosher-rabbinical:
      dietaryRestriction: kosher
      target: Mangio solo kosher. Avete una certificazione rabbinica?
      english: I only eat kosher. Do you have rabbinical certification?
      responses:
        - target: Siamo certificati kosher, guardi.
          meaning: We’re certified kosher, look.
          suitability: unknown
        - target: La nostra cucina non è kosher.
          meaning: Our kitchen isn’t kosher.
          suitability: unsuitable
        - target: Non lo so, chiedo al responsabile.
          meaning: I don’t know. I’ll ask the manager.
          suitability: unknown
    sealed-products-kosher-mark:
      dietaryRestriction: kosher
      target: Avete prodotti sigillati con il marchio kosher?
      english: Do you have sealed products with a kosher mark?
      responses:
        - target: Questi sono sigillati e certificati kosher.
          meaning: These are sealed and certified kosher.
          suitability: unknown
        - target: Non abbiamo prodotti kosher.
          meaning: We have no kosher products.
          suitability: unsuitable
        - target: Non saprei, guardiamo le etichette.
          meaning: I’m not sure. Let’s look at the labels.
          suitability: unknown
    ask-halal-options:
      intent: ask_halal_options
      target: Avete piatti halal?
      english: Do you have halal food?
      responses:
        - target: Sì, le mostro quali.
          meaning: Yes, I’ll show you which.
        - target: No, la nostra carne non è halal.
          meaning: No, our meat isn’t halal.
    ask-kosher-options:
      intent: ask_kosher_options
      target: Avete cibo kosher?
      english: Do you have kosher food?
      responses:
        - target: Solo prodotti confezionati.
          meaning: Only packaged products.
        - target: No, provi a chiedere alla comunità ebraica.
          meaning: No, try asking the Jewish community.
