note: >-
  Tell staff before you order, show the sentence, and ask for the allergen list. Bacon, lard and meat stock hide in potato salad, cabbage
  and soups, and flour in dumplings and gravy. Cream is “Obers” in Austria and “Rahm” in Switzerland, and Austrian “Topfen” is curd cheese.
  If the answer is uncertain, choose something else, and always carry your own medication.
sections:
  General:
    list:
      intent: ask_allergen_list
      target: Kann ich die Allergenliste sehen?
      english: Can I see the allergen list?
      responses:
        - target: Ich hole den Ordner.
          meaning: I’ll get the folder.
        - countryCodes: [DE, AT]
          target: Die Kürzel stehen hinter jedem Gericht.
          meaning: The codes are after each dish.
        - countryCodes: [CH]
          target: Fragen Sie einfach mich, ich gebe Ihnen Auskunft.
          meaning: Just ask me; I can tell you.
    chef:
      target: Bitte zeigen Sie das dem Koch.
      english: Please show this to the chef.
      responses:
        - target: Darf ich das Handy kurz mitnehmen?
          meaning: May I take the phone for a moment?
          answers:
            - target: Ja, gern.
              english: Yes, of course.
            - target: Machen Sie lieber ein Foto davon.
              english: I’d rather you took a photo of it.
        - target: Er kommt gleich selbst.
          meaning: He’ll come out himself in a moment.
    severity:
      speakerRole: staff
      target: Ist es eine Allergie oder eine Unverträglichkeit?
      english: Is it an allergy or an intolerance?
      responses:
        - target: Eine Allergie, schon Spuren sind gefährlich.
          meaning: An allergy; even traces are dangerous.
        - target: Eine Unverträglichkeit.
          meaning: An intolerance.
    ask-dish-ingredients:
      intent: ask_dish_ingredients
      target: Was ist in diesem Gericht alles drin?
      english: What’s in this dish?
      responses:
        - target: Ich schreibe Ihnen die Zutaten auf.
          meaning: I’ll write the ingredients down for you.
        - target: Da muss ich in der Küche nachfragen.
          meaning: I’ll have to ask the kitchen.
    state-food-allergy:
      intent: state_food_allergy
      target: Ich habe eine schwere Allergie gegen {food}. Ist davon etwas drin, auch nur in Spuren?
      english: I have a severe allergy to {food}. Does this contain any, even traces?
      slots: {food: food_allergen}
      responses:
        - target: Davon ist nichts drin, auch keine Spuren.
          meaning: It contains none, not even traces.
        - target: Das ist drin oder könnte drin sein.
          meaning: It contains some, or may do.
        - target: Das weiß ich nicht, ich frage den Koch.
          meaning: I don’t know; I’ll ask the chef.
    state-child-food-allergy:
      intent: state_child_food_allergy
      target: Mein Kind hat eine schwere Allergie gegen {food}. Ist davon etwas drin, auch nur in Spuren?
      english: My child has a severe allergy to {food}. Does this contain any, even traces?
      slots: {food: food_allergen=egg}
      responses:
        - target: Davon ist nichts drin, auch keine Spuren.
          meaning: It contains none, not even traces.
        - target: Spuren können wir nicht ausschließen.
          meaning: We can’t rule out traces.
        - target: Das weiß ich nicht, ich frage den Koch.
          meaning: I don’t know; I’ll ask the chef.
    state-food-intolerance:
      intent: state_food_intolerance
      target: Ich habe eine Unverträglichkeit gegen {food}.
      english: I have an intolerance to {food}.
      slots: {food: food_allergen=onion}
      responses:
        - target: Ich gebe es an die Küche weiter.
          meaning: I’ll pass that on to the kitchen.
        - target: Geht eine kleine Menge?
          meaning: Is a small amount all right?
          answers:
            - target: Ja, ein wenig geht.
              english: Yes, a little is all right.
            - target: Nein, bitte gar nichts davon.
              english: No, none at all, please.
    state-food-avoided:
      intent: state_food_avoided
      target: '{food} esse ich nicht.'
      english: I don’t eat {food}.
      slots: {food: food_allergen=pork}
      responses:
        - target: Dann zeige ich Ihnen, was infrage kommt.
          meaning: Then I’ll show you what the options are.
        - target: Dann nehmen Sie lieber etwas anderes.
          meaning: Then you’d better have something else.
    ask-contains-food:
      intent: ask_contains_food
      target: Enthält dieses Gericht {food}?
      english: Does this dish contain {food}?
      slots: {food: food=milk}
      responses:
        - target: Ja, das ist drin.
          meaning: Yes, it does.
        - target: Laut Rezept nicht, aber Spuren sind möglich.
          meaning: Not according to the recipe, but there may be traces.
        - target: Da muss ich nachfragen.
          meaning: I’ll have to ask.
    ask-clean-utensils:
      intent: ask_clean_utensils
      target: Können Sie saubere Pfannen, Schneidebretter und Küchenutensilien verwenden?
      english: Can you use clean pans, boards and utensils?
      responses:
        - target: Ja, ich sage es der Küche.
          meaning: Yes, I’ll tell the kitchen.
        - target: Das können wir leider nicht garantieren.
          meaning: I’m afraid we can’t guarantee that.
    ask-check-with-chef:
      intent: ask_check_with_chef
      target: Könnten Sie bitte beim Koch nachfragen?
      english: Could you check with the chef, please?
      responses:
        - target: Natürlich, ich bin gleich wieder da.
          meaning: Of course; I’ll be right back.
        - target: Der Koch ist leider schon weg.
          meaning: The chef has already left, I’m afraid.
  What can I eat:
    ask-vegetarian-options:
      intent: ask_vegetarian_options
      target: Haben Sie vegetarische Gerichte?
      english: Do you have vegetarian dishes?
      responses:
        - target: Ja, die sind auf der Karte markiert.
          meaning: Yes, they’re marked on the menu.
        - target: Leider nur Beilagen.
          meaning: Only side dishes, I’m afraid.
    ask-vegan-options:
      intent: ask_vegan_options
      target: Haben Sie vegane Gerichte?
      english: Do you have vegan dishes?
      responses:
        - target: Ja, ich zeige sie Ihnen.
          meaning: Yes, I’ll show you them.
        - target: Nein, wir kochen fast alles mit Butter.
          meaning: No, we cook nearly everything with butter.
    ask-gluten-free-options:
      intent: ask_gluten_free_options
      target: Haben Sie glutenfreie Gerichte?
      english: Do you have gluten-free dishes?
      responses:
        - target: Ja, aber Spuren können wir nicht ausschließen.
          meaning: Yes, but we can’t rule out traces.
        - target: Haben Sie Zöliakie?
          meaning: Do you have coeliac disease?
          answers:
            - target: Ja, schon Spuren machen mich krank.
              english: Yes, even traces make me ill.
            - target: Nein, ich verzichte nur auf Gluten.
              english: No, I just avoid gluten.
    ask-lactose-free-options:
      intent: ask_lactose_free_options
      target: Haben Sie etwas Laktosefreies?
      english: Do you have anything lactose-free?
      responses:
        - target: Ja, ich hole die Liste.
          meaning: Yes, I’ll get the list.
        - target: Nur laktosefreie Milch zum Kaffee.
          meaning: Only lactose-free milk for coffee.
    ask-halal-options:
      intent: ask_halal_options
      target: Haben Sie Gerichte, die halal sind?
      english: Do you have halal dishes?
      responses:
        - target: Ja, ich zeige Ihnen das Zertifikat.
          meaning: Yes, I’ll show you the certificate.
        - target: Nein, unser Fleisch ist nicht halal.
          meaning: No, our meat isn’t halal.
    ask-kosher-options:
      intent: ask_kosher_options
      target: Haben Sie koscheres Essen?
      english: Do you have kosher food?
      responses:
        - target: Nur auf Vorbestellung.
          meaning: Only if ordered in advance.
        - target: Nein, wir haben keine koschere Küche.
          meaning: No, we don’t have a kosher kitchen.
  Coeliac disease:
    coeliac:
      dietaryRestriction: coeliac
      target: Ich habe Zöliakie und darf kein Gluten essen, also keinen Weizen, Dinkel, Roggen oder Hafer und keine Gerste. Ist das glutenfrei und
        auch frei von Spuren?
      english: I have coeliac disease and cannot eat gluten, so no wheat, spelt, rye, oats or barley. Is this gluten-free, without even traces?
      responses:
        - target: Das Gericht ist glutenfrei und enthält auch keine Spuren.
          meaning: The dish is gluten-free, without even traces.
          suitability: unknown
        - target: Da ist Gluten drin, das geht nicht.
          meaning: It contains gluten; you can’t have it.
          suitability: unsuitable
        - target: Das weiß ich nicht, ich frage den Koch.
          meaning: I don’t know; I’ll ask the chef.
          suitability: unknown
    coeliac-traces:
      dietaryRestriction: coeliac
      target: Schon Spuren von Gluten machen mich krank. Können Sie es getrennt zubereiten?
      english: Even traces of gluten make me ill. Can you prepare it separately?
      responses:
        - target: Wir kochen es getrennt, mit sauberem Geschirr.
          meaning: We cook it separately, with clean utensils.
          suitability: unknown
        - target: Das können wir in unserer Küche nicht trennen.
          meaning: We can’t keep it separate in our kitchen.
          suitability: unsuitable
        - target: Das muss ich erst klären.
          meaning: I need to find out first.
          suitability: unknown
    coeliac-fryer:
      dietaryRestriction: coeliac
      target: Kommen die Pommes in dasselbe Öl wie Paniertes?
      english: Do the chips go in the same oil as breaded food?
      responses:
        - target: Die sind glutenfrei und haben eine eigene Fritteuse.
          meaning: They’re gluten-free and have their own fryer.
          suitability: unknown
        - target: Alles kommt in dasselbe Öl.
          meaning: Everything goes in the same oil.
          suitability: unsuitable
        - target: Da bin ich nicht sicher.
          meaning: I’m not sure about that.
          suitability: unknown
    coeliac-gravy:
      dietaryRestriction: coeliac
      target: Ist in der Soße Mehl oder Bier?
      english: Is there flour or beer in the gravy?
      responses:
        - target: Weder noch, die Soße ist glutenfrei.
          meaning: Neither; the gravy is gluten-free.
          suitability: unknown
        - target: Sie ist mit Mehl gebunden.
          meaning: It’s thickened with flour.
          suitability: unsuitable
        - target: Ich muss auf die Packung schauen.
          meaning: I’ll have to look at the packet.
          suitability: unknown
  Peanuts and tree nuts:
    peanuts:
      dietaryRestriction: peanuts
      target: Ich habe eine schwere Erdnussallergie. Sind in diesem Gericht Erdnüsse, auch nur in Spuren?
      english: I have a severe peanut allergy. Are there peanuts in this dish, even traces?
      responses:
        - target: Es ist ohne Erdnüsse, auch ohne Spuren.
          meaning: It has no peanuts, not even traces.
          suitability: unknown
        - target: Da sind Erdnüsse drin.
          meaning: It contains peanuts.
          suitability: unsuitable
        - target: Das weiß ich nicht sicher, ich frage nach.
          meaning: I don’t know for certain; I’ll ask.
          suitability: unknown
    peanut-oil:
      dietaryRestriction: peanuts
      target: Verwenden Sie Erdnussöl oder Erdnüsse in der Küche?
      english: Do you use peanut oil or peanuts in the kitchen?
      responses:
        - target: Wir verwenden nichts mit Erdnüssen.
          meaning: We use nothing with peanuts.
          suitability: unknown
        - target: Wir braten mit Erdnussöl.
          meaning: We fry in peanut oil.
          suitability: unsuitable
        - target: Ich muss nachsehen, welches Öl wir haben.
          meaning: I’ll have to check which oil we have.
          suitability: unknown
    tree-nuts:
      dietaryRestriction: tree_nuts
      target: Ich bin allergisch gegen alle Nüsse, auch Mandeln und Pistazien. Ist davon etwas drin, auch nur in Spuren?
      english: I’m allergic to all tree nuts, including almonds and pistachios. Are any in this, even traces?
      responses:
        - target: Es ist ganz ohne Nüsse, auch ohne Spuren.
          meaning: It has no nuts at all, not even traces.
          suitability: unknown
        - target: Da sind Walnüsse drin.
          meaning: It contains walnuts.
          suitability: unsuitable
        - target: Ich muss in die Allergenliste schauen.
          meaning: I’ll have to check the allergen list.
          suitability: unknown
    marzipan:
      dietaryRestriction: tree_nuts
      target: Enthält der Kuchen Marzipan, Nugat oder Spuren von Nüssen?
      english: Does the cake contain marzipan, praline or traces of nuts?
      responses:
        - target: Er ist ohne Nüsse und Mandeln und wird getrennt gebacken.
          meaning: It has no nuts or almonds and is baked separately.
          suitability: unknown
        - target: Im Boden sind gemahlene Mandeln.
          meaning: There are ground almonds in the base.
          suitability: unsuitable
        - target: Er wird geliefert, ich weiß es nicht.
          meaning: It’s bought in; I don’t know.
          suitability: unknown
  Milk and egg:
    milk:
      dietaryRestriction: milk
      target: Ich bin allergisch gegen Milch, auch gegen Butter, Sahne und Käse. Ist davon etwas drin, auch nur in Spuren?
      english: I’m allergic to milk, including butter, cream and cheese. Is any of it in this, even traces?
      responses:
        - target: Es ist ganz ohne Milchprodukte, auch ohne Spuren.
          meaning: It has no dairy at all, not even traces.
          suitability: unknown
        - target: In der Soße ist Sahne.
          meaning: There’s cream in the sauce.
          suitability: unsuitable
        - target: Da muss ich die Küche fragen.
          meaning: I’ll have to ask the kitchen.
          suitability: unknown
    butter:
      dietaryRestriction: milk
      target: Laktosefrei reicht nicht. Geht es ohne Butter und Butterschmalz, in einer sauberen Pfanne?
      english: Lactose-free isn’t enough. Can it be made without butter or clarified butter, in a clean pan?
      responses:
        - target: Wir nehmen Öl und eine saubere Pfanne.
          meaning: We’ll use oil and a clean pan.
          suitability: unknown
        - target: Die Butter ist schon drin.
          meaning: The butter is already in it.
          suitability: unsuitable
        - target: Ich frage, ob das geht.
          meaning: I’ll ask whether that’s possible.
          suitability: unknown
    egg:
      dietaryRestriction: egg
      target: Ich habe eine Allergie gegen Eier. Ist in diesem Gericht Ei, auch nur in Spuren?
      english: I have an egg allergy. Is there egg in this dish, even traces?
      responses:
        - target: Das ist ganz ohne Ei, auch ohne Spuren.
          meaning: It has no egg at all, not even traces.
          suitability: unknown
        - target: In der Panade ist Ei.
          meaning: There’s egg in the breadcrumb coating.
          suitability: unsuitable
        - target: Das weiß ich leider nicht.
          meaning: I’m afraid I don’t know.
          suitability: unknown
    egg-sides:
      dietaryRestriction: egg
      target: Haben Sie eine Beilage ohne Ei, statt Spätzle oder Knödeln?
      english: Do you have an egg-free side instead of spätzle or dumplings?
      responses:
        - target: Die Salzkartoffeln sind ohne Ei.
          meaning: The boiled potatoes have no egg.
          suitability: unknown
        - target: In allen Beilagen ist heute Ei.
          meaning: All today’s sides contain egg.
          suitability: unsuitable
        - target: Ich erkundige mich.
          meaning: I’ll find out.
          suitability: unknown
  Fish and shellfish:
    fish:
      dietaryRestriction: fish
      target: Ich habe eine Fischallergie. Ist Fisch oder Fischfond darin, auch nur in Spuren?
      english: I have a fish allergy. Is there fish or fish stock in it, even traces?
      responses:
        - target: Da ist keinerlei Fisch drin, auch keine Spuren.
          meaning: There’s no fish of any kind in it, not even traces.
          suitability: unknown
        - target: Das wird mit Fischfond gekocht.
          meaning: It’s cooked with fish stock.
          suitability: unsuitable
        - target: Ich muss den Koch fragen.
          meaning: I’ll have to ask the chef.
          suitability: unknown
    anchovies:
      dietaryRestriction: fish
      target: Sind in der Soße oder den Klopsen Sardellen?
      english: Are there anchovies in the sauce or the meatballs?
      responses:
        - target: Beides ist ohne Sardellen und ohne Fisch.
          meaning: Both are free of anchovies and fish.
          suitability: unknown
        - target: Da sind Sardellen drin.
          meaning: They contain anchovies.
          suitability: unsuitable
        - target: Ich kenne das Rezept nicht.
          meaning: I don’t know the recipe.
          suitability: unknown
    shellfish:
      dietaryRestriction: shellfish
      target: Ich bin allergisch gegen Krebstiere und Weichtiere, etwa Garnelen, Muscheln, Tintenfisch und Oktopus. Sind welche darin, auch nur in
        Spuren?
      english: I’m allergic to crustaceans and molluscs, such as prawns, mussels, squid and octopus. Are there any in this, even traces?
      responses:
        - target: Es ist ganz ohne Krebstiere und Weichtiere, auch ohne Spuren.
          meaning: It has no crustaceans or molluscs at all, not even traces.
          suitability: unknown
        - target: Da sind Krabben drin.
          meaning: It contains shrimps.
          suitability: unsuitable
        - target: Beim Fond bin ich nicht sicher.
          meaning: I’m not sure about the stock.
          suitability: unknown
    shellfish-grill:
      dietaryRestriction: shellfish
      target: Kommt mein Essen mit Meeresfrüchten in Berührung, etwa im Öl?
      english: Will my food come into contact with shellfish, in the oil for example?
      responses:
        - target: Es wird völlig getrennt zubereitet.
          meaning: It’s prepared completely separately.
          suitability: unknown
        - target: Alles kommt auf denselben Grill.
          meaning: Everything goes on the same grill.
          suitability: unsuitable
        - target: Da muss ich nachfragen.
          meaning: I’ll have to ask.
          suitability: unknown
  Sesame and soya:
    sesame:
      dietaryRestriction: sesame
      target: Ich bin allergisch gegen Sesam, auch gegen Sesamöl. Ist davon etwas drin, auch nur in Spuren?
      english: I’m allergic to sesame, including sesame oil. Is there any in this, even traces?
      responses:
        - target: Da ist überhaupt kein Sesam drin, auch keine Spuren.
          meaning: There’s no sesame in it at all, not even traces.
          suitability: unknown
        - target: In der Soße ist Sesam.
          meaning: There’s sesame in the sauce.
          suitability: unsuitable
        - target: Das muss ich nachlesen.
          meaning: I’ll have to look that up.
          suitability: unknown
    sesame-bread:
      dietaryRestriction: sesame
      target: Hatte das Brot Kontakt mit Sesam?
      english: Has the bread been in contact with sesame?
      responses:
        - target: Es ist ohne Sesam und extra verpackt.
          meaning: It’s sesame-free and packed separately.
          suitability: unknown
        - target: Es liegt neben den Sesambrötchen.
          meaning: It’s kept next to the sesame rolls.
          suitability: unsuitable
        - target: Das weiß nur der Bäcker.
          meaning: Only the baker knows that.
          suitability: unknown
    soy:
      dietaryRestriction: soy
      target: Ich habe eine Sojaallergie. Enthält das Gericht Soja, Tofu oder Sojasoße, auch nur in Spuren?
      english: I have a soya allergy. Does the dish contain soya, tofu or soy sauce, even traces?
      responses:
        - target: Es enthält kein Soja, auch keine Spuren.
          meaning: It contains no soya, not even traces.
          suitability: unknown
        - target: In der Marinade ist Sojasoße.
          meaning: There’s soy sauce in the marinade.
          suitability: unsuitable
        - target: Ich muss die Zutaten prüfen.
          meaning: I’ll have to check the ingredients.
          suitability: unknown
    soy-hidden:
      dietaryRestriction: soy
      target: Ist in der Wurst oder im Brot Soja verarbeitet?
      english: Is soya used in the sausage or the bread?
      responses:
        - target: Beides ist ohne Soja.
          meaning: Both are soya-free.
          suitability: unknown
        - target: Im Brot ist Sojamehl.
          meaning: There’s soya flour in the bread.
          suitability: unsuitable
        - target: Ich habe das Etikett nicht hier.
          meaning: I don’t have the label here.
          suitability: unknown
  Vegetarian and vegan:
    vegetarian:
      dietaryRestriction: vegetarian
      target: Ich esse kein Fleisch und keinen Fisch. Ist das vegetarisch?
      english: I don’t eat meat or fish. Is this vegetarian?
      responses:
        - target: Das ist komplett vegetarisch.
          meaning: It’s completely vegetarian.
          suitability: unknown
        - target: Da ist Schinken drin.
          meaning: It has ham in it.
          suitability: unsuitable
        - target: Ich frage lieber nach.
          meaning: I’d better ask.
          suitability: unknown
    bacon:
      dietaryRestriction: vegetarian
      target: Ist im Kartoffelsalat Speck oder Fleischbrühe?
      english: Is there bacon or meat stock in the potato salad?
      responses:
        - target: Weder noch, er ist vegetarisch.
          meaning: Neither; it’s vegetarian.
          suitability: unknown
        - target: Er ist mit Fleischbrühe gemacht.
          meaning: It’s made with meat stock.
          suitability: unsuitable
        - target: Bei der Brühe bin ich nicht sicher.
          meaning: I’m not sure about the stock.
          suitability: unknown
    lard:
      dietaryRestriction: vegetarian
      target: Wird das Kraut mit Schmalz gekocht?
      english: Is the cabbage cooked with lard?
      responses:
        - target: Nur mit Öl, es ist vegetarisch.
          meaning: Only with oil; it’s vegetarian.
          suitability: unknown
        - target: Da ist Gänseschmalz drin.
          meaning: It has goose fat in it.
          suitability: unsuitable
        - target: Das weiß nur die Küche.
          meaning: Only the kitchen knows that.
          suitability: unknown
    vegan:
      dietaryRestriction: vegan
      target: Ich esse vegan, also ohne Fleisch, Fisch, Milch, Ei und Honig. Geht dieses Gericht?
      english: I’m vegan, so no meat, fish, milk, egg or honey. Is this dish suitable?
      responses:
        - target: Das Gericht ist vegan.
          meaning: The dish is vegan.
          suitability: unknown
        - target: Es ist nicht vegan, da ist Butter drin.
          meaning: It isn’t vegan; it has butter in it.
          suitability: unsuitable
        - target: Das muss ich erst prüfen.
          meaning: I’ll have to check first.
          suitability: unknown
    vegan-dressing:
      dietaryRestriction: vegan
      target: Ist die Salatsoße vegan, ohne Joghurt und Honig?
      english: Is the salad dressing vegan, with no yoghurt or honey?
      responses:
        - target: Sie ist vegan, nur Essig und Öl.
          meaning: It’s vegan, just vinegar and oil.
          suitability: unknown
        - target: Sie ist mit Joghurt.
          meaning: It’s made with yoghurt.
          suitability: unsuitable
        - target: Die kommt fertig, ich muss nachsehen.
          meaning: It comes ready-made; I’ll have to look.
          suitability: unknown
  Halal and kosher:
    halal:
      dietaryRestriction: halal
      target: Ich esse nur halal. Ist dieses Fleisch halal?
      english: I only eat halal. Is this meat halal?
      responses:
        - target: Es ist halal, mit Zertifikat.
          meaning: It’s halal, with a certificate.
          suitability: unknown
        - target: Unser Fleisch ist nicht halal.
          meaning: Our meat isn’t halal.
          suitability: unsuitable
        - target: Da müsste ich den Lieferanten fragen.
          meaning: I’d have to ask the supplier.
          suitability: unknown
    halal-hidden:
      dietaryRestriction: halal
      target: Ist das halal, also auch ohne Schweinefett, Gelatine und Alkohol?
      english: Is this halal, so also free of pork fat, gelatine and alcohol?
      responses:
        - target: Es ist halal, nichts davon ist drin.
          meaning: It’s halal; none of those is in it.
          suitability: unknown
        - target: In der Soße ist Wein.
          meaning: There’s wine in the sauce.
          suitability: unsuitable
        - target: Das kann ich nicht sicher sagen.
          meaning: I can’t say for certain.
          suitability: unknown
    kosher:
      dietaryRestriction: kosher
      target: Ich esse nur koscher. Hat dieses Essen ein Zertifikat?
      english: I only eat kosher. Is this food certified?
      responses:
        - target: Es ist koscher, hier ist das Zertifikat.
          meaning: It’s kosher; here’s the certificate.
          suitability: unknown
        - target: Unsere Küche ist nicht koscher.
          meaning: Our kitchen isn’t kosher.
          suitability: unsuitable
        - target: Das weiß ich nicht, ich frage den Chef.
          meaning: I don’t know; I’ll ask the boss.
          suitability: unknown
    kosher-sealed:
      dietaryRestriction: kosher
      target: Haben Sie etwas Koscheres in verschlossener Packung?
      english: Do you have anything kosher in a sealed packet?
      responses:
        - target: Das hier ist koscher und versiegelt.
          meaning: This is kosher and sealed.
          suitability: unknown
        - target: Wir haben nichts Koscheres.
          meaning: We have nothing kosher.
          suitability: unsuitable
        - target: Ich muss nach dem Siegel schauen.
          meaning: I’ll have to look for the mark.
          suitability: unknown
