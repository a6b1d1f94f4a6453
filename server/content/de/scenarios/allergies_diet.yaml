note: >-
  Tell staff before you order, show the sentence, and ask for the allergen list. Bacon, lard and meat stock hide in potato salad, cabbage and soups, and flour in dumplings and gravy. Cream is “Obers” in Austria and “Rahm” in Switzerland, and Austrian “Topfen” is curd cheese. If the answer is uncertain, choose something else, and always carry your own medication.
sections:
  Coeliac disease:
    coeliac:
      dietaryRestriction: coeliac
      target: Ich habe Zöliakie und darf kein Gluten essen, also keinen Weizen, Dinkel, Roggen und keine Gerste. Ist das glutenfrei?
      english: I have coeliac disease and cannot eat gluten, so no wheat, spelt, rye or barley. Is this gluten-free?
      responses:
        - target: Das Gericht ist glutenfrei.
          meaning: The dish is gluten-free.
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
      target: Ich habe eine schwere Erdnussallergie. Sind in diesem Gericht Erdnüsse?
      english: I have a severe peanut allergy. Are there peanuts in this dish?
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
      target: Ich bin allergisch gegen alle Nüsse, auch Mandeln und Pistazien. Ist davon etwas drin?
      english: I’m allergic to all tree nuts, including almonds and pistachios. Are any in this?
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
      target: Ich bin allergisch gegen Milch, auch gegen Butter, Sahne und Käse. Ist das ohne Milchprodukte?
      english: I’m allergic to milk, including butter, cream and cheese. Is this dairy-free?
      responses:
        - target: Es ist ganz ohne Milchprodukte.
          meaning: It’s completely dairy-free.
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
      target: Ich habe eine Allergie gegen Eier. Ist in diesem Gericht Ei?
      english: I have an egg allergy. Is there egg in this dish?
      responses:
        - target: Das ist ganz ohne Ei.
          meaning: It has no egg at all.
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
      target: Ich habe eine Fischallergie. Ist Fisch oder Fischfond darin?
      english: I have a fish allergy. Is there fish or fish stock in it?
      responses:
        - target: Da ist keinerlei Fisch drin.
          meaning: There’s no fish of any kind in it.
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
      target: Ich bin allergisch gegen Krebstiere und Weichtiere, etwa Garnelen und Muscheln. Sind welche darin?
      english: I’m allergic to crustaceans and molluscs, such as prawns and mussels. Are there any in this?
      responses:
        - target: Es ist ganz ohne Meeresfrüchte.
          meaning: It has no shellfish at all.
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
      target: Ich bin allergisch gegen Sesam, auch gegen Sesamöl. Ist das ohne Sesam?
      english: I’m allergic to sesame, including sesame oil. Is this free of sesame?
      responses:
        - target: Da ist überhaupt kein Sesam drin.
          meaning: There’s no sesame in it at all.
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
      target: Ich habe eine Sojaallergie. Enthält das Gericht Soja, Tofu oder Sojasoße?
      english: I have a soya allergy. Does the dish contain soya, tofu or soy sauce?
      responses:
        - target: Das ist frei von Soja.
          meaning: It’s free of soya.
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
  General:
    list:
      target: Kann ich die Allergenliste sehen?
      english: Can I see the allergen list?
      responses:
        - target: Ich hole den Ordner.
          meaning: I’ll get the folder.
        - target: Die Buchstaben stehen hinter jedem Gericht.
          meaning: The letters are after each dish.
    chef:
      target: Bitte zeigen Sie das dem Koch.
      english: Please show this to the chef.
      responses:
        - target: Darf ich das Handy kurz mitnehmen?
          meaning: May I take the phone for a moment?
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
