note: >-
  Tell the waiter before you order, show the sentence, and ask for the kitchen to check. Butter, flour, almonds, bacon and meat stock often
  go unmentioned on menus. If the answer is unsure, do not eat the dish.
countryNotes:
  - countryCodes: [FR]
    text: >-
      Restaurants in France must have written allergen information, so ask to see it.
  - countryCodes: [BE, CH]
    text: >-
      Staff here may give allergen information by word of mouth, so ask for someone who knows the recipes.
sections:
  Any allergy:
    list:
      intent: ask_allergen_list
      target: Je peux voir la liste des allergènes ?
      pronunciation: zhuh puh vwahr lah leest day zah-lehr-zhehn
      english: May I see the allergen list?
      responses:
        - target: Je vous apporte le tableau.
          pronunciation: zhuh voo zah-port luh tah-bloh
          meaning: I’ll bring you the chart.
        - target: Elle est à la fin de la carte.
          pronunciation: ehl eh tah lah fan duh lah kahrt
          meaning: It’s at the end of the menu.
    show-chef:
      target: Montrez ce message au chef, c’est très important.
      pronunciation: mohn-tray suh meh-sahzh oh shehf, seh treh zan-por-tahn
      english: Please show this message to the chef. It’s very important.
      responses:
        - target: J’y vais tout de suite.
          pronunciation: zhee veh toot sweet
          meaning: I’ll go right now.
        - target: Il va venir vous voir.
          pronunciation: eel vah vuh-neer voo vwahr
          meaning: He’ll come and see you.
    allergy-or-preference:
      speakerRole: staff
      target: C’est une allergie ou une préférence ?
      pronunciation: seh tewn ah-lehr-zhee oo ewn pray-fay-rahns
      english: Is it an allergy or a preference?
      responses:
        - target: Une allergie, qui peut être mortelle.
          pronunciation: ewn ah-lehr-zhee, kee puh tehtr mor-tehl
          meaning: An allergy, and it can be fatal.
        - target: Une intolérance.
          pronunciation: ewn an-toh-lay-rahns
          meaning: An intolerance.
        - target: Juste une préférence.
          pronunciation: zhewst ewn pray-fay-rahns
          meaning: Just a preference.
    remake:
      target: L’enlever ne suffit pas, il faut refaire l’assiette.
      pronunciation: lahnl-vay nuh sew-fee pah, eel foh ruh-fehr lah-syeht
      english: Taking it off isn’t enough. The dish must be made again from scratch.
      responses:
        - target: On refait tout, à part.
          pronunciation: ohn ruh-feh too, ah pahr
          meaning: We’ll remake it all, separately.
        - target: Mieux vaut choisir un autre plat.
          pronunciation: myuh voh shwah-zeer an nohtr plah
          meaning: It’s better to choose another dish.
    state-food-allergy:
      intent: state_food_allergy
      target: J’ai une allergie grave {food}. Ce plat en contient-il, même des traces ?
      pronunciation: zhay ewn ah-lehr-zhee grahv {food}, suh plah ahn kohn-tyan teel, mehm day trahs
      english: I have a severe allergy to {food}. Does this dish contain any, even traces?
      slots: {food: to_food=peanuts}
      responses:
        - target: Il n’en contient pas, pas même des traces.
          pronunciation: eel nahn kohn-tyan pah, pah mehm day trahs
          meaning: It contains none, not even traces.
        - target: Il en contient, ou peut en contenir.
          pronunciation: eel ahn kohn-tyan, oo puh ahn kohn-tuh-neer
          meaning: It contains some, or may do.
        - target: Je ne sais pas, je demande en cuisine.
          pronunciation: zhuh nuh seh pah, zhuh duh-mahnd ahn kwee-zeen
          meaning: I don’t know, I’ll ask the kitchen.
    state-child-food-allergy:
      intent: state_child_food_allergy
      target: Mon enfant a une allergie grave {food}. Ce plat en contient-il, même des traces ?
      pronunciation: mohn nahn-fahn ah ewn ah-lehr-zhee grahv {food}, suh plah ahn kohn-tyan teel, mehm day trahs
      english: My child has a severe allergy to {food}. Does this dish contain any, even traces?
      slots: {food: to_food=egg}
      responses:
        - target: Il n’en contient pas, pas même des traces.
          pronunciation: eel nahn kohn-tyan pah, pah mehm day trahs
          meaning: It contains none, not even traces.
        - target: Il peut en contenir, ne lui en donnez pas.
          pronunciation: eel puh ahn kohn-tuh-neer, nuh lwee ahn doh-nay pah
          meaning: It may contain some, so don’t give it to your child.
        - target: Je ne sais pas, je demande au chef.
          pronunciation: zhuh nuh seh pah, zhuh duh-mahnd oh shehf
          meaning: I don’t know, I’ll ask the chef.
    ask-dish-ingredients:
      intent: ask_dish_ingredients
      target: Qu’est-ce qu’il y a dans ce plat ?
      pronunciation: kehs keel yah dahn suh plah
      english: What’s in this dish?
      responses:
        - target: Je vous apporte la liste des ingrédients.
          pronunciation: zhuh voo zah-port lah leest day zan-gray-dyahn
          meaning: I’ll bring you the list of ingredients.
        - target: Je vais demander la recette.
          pronunciation: zhuh veh duh-mahn-day lah ruh-seht
          meaning: I’ll ask for the recipe.
    ask-contains-food:
      intent: ask_contains_food
      target: Est-ce que ça contient {food} ?
      pronunciation: ehs kuh sah kohn-tyan {food}
      english: Does this contain {food}?
      slots: {food: some_food=milk}
      responses:
        - target: Oui, il y en a.
          pronunciation: wee, eel yahn nah
          meaning: Yes, it does.
        - target: Pas dans la recette, mais des traces sont possibles.
          pronunciation: pah dahn lah ruh-seht, meh day trahs sohn poh-seebl
          meaning: Not in the recipe, but there may be traces.
        - target: Je dois vérifier.
          pronunciation: zhuh dwah vay-ree-fyay
          meaning: I need to check.
    state-food-intolerance:
      intent: state_food_intolerance
      target: J’ai une intolérance {food}.
      pronunciation: zhay ewn an-toh-lay-rahns {food}
      english: I have an intolerance to {food}.
      slots: {food: to_food}
      responses:
        - target: Je préviens la cuisine.
          pronunciation: zhuh pray-vyan lah kwee-zeen
          meaning: I’ll tell the kitchen.
        - target: Même en petite quantité ?
          pronunciation: mehm ahn puh-teet kahn-tee-tay
          meaning: Even in small amounts?
          answers:
            - target: Oui, même une petite quantité me rend malade.
              pronunciation: wee, mehm ewn puh-teet kahn-tee-tay muh rahn mah-lahd
              english: Yes, even a small amount makes me ill.
            - target: Un tout petit peu, ça va.
              pronunciation: an too puh-tee puh, sah vah
              english: A tiny amount is all right.
    ask-clean-utensils:
      intent: ask_clean_utensils
      target: Pouvez-vous utiliser des poêles, des planches et des ustensiles propres ?
      pronunciation: poo-vay voo ew-tee-lee-zay day pwahl, day plahnsh ay day zews-tahn-seel propr
      english: Can you use clean pans, boards and utensils?
      responses:
        - target: Oui, ce sera préparé à part.
          pronunciation: wee, suh suh-rah pray-pah-ray ah pahr
          meaning: Yes, it will be prepared separately.
        - target: On ne peut pas le garantir.
          pronunciation: ohn nuh puh pah luh gah-rahn-teer
          meaning: We can’t guarantee it.
    ask-check-with-chef:
      intent: ask_check_with_chef
      target: Vous pouvez vérifier auprès du chef ?
      pronunciation: voo poo-vay vay-ree-fyay oh-preh dew shehf
      english: Could you check with the chef?
      responses:
        - target: J’y vais tout de suite.
          pronunciation: zhee veh toot sweet
          meaning: I’ll go right now.
        - target: Le chef n’est pas là, je ne peux rien garantir.
          pronunciation: luh shehf neh pah lah, zhuh nuh puh ryan gah-rahn-teer
          meaning: The chef isn’t here, so I can’t guarantee anything.
  What can I eat?:
    ask-vegetarian-options:
      intent: ask_vegetarian_options
      target: Vous avez des plats végétariens ?
      pronunciation: voo zah-vay day plah vay-zhay-tah-ryan
      english: Do you have vegetarian dishes?
      responses:
        - target: Oui, je vous les montre sur la carte.
          pronunciation: wee, zhuh voo lay mohntr sewr lah kahrt
          meaning: Yes, I’ll point them out on the menu.
        - target: Vous mangez du poisson ?
          pronunciation: voo mahn-zhay dew pwah-sohn
          meaning: Do you eat fish?
          answers:
            - target: Non, ni viande ni poisson.
              pronunciation: nohn, nee vyahnd nee pwah-sohn
              english: No, neither meat nor fish.
            - target: Oui, le poisson, ça va.
              pronunciation: wee, luh pwah-sohn, sah vah
              english: Yes, fish is fine.
    ask-vegan-options:
      intent: ask_vegan_options
      target: Vous avez des plats véganes ?
      pronunciation: voo zah-vay day plah vay-gahnn
      english: Do you have vegan dishes?
      responses:
        - target: Oui, il y en a un à la carte.
          pronunciation: wee, eel yahn nah an ah lah kahrt
          meaning: Yes, there’s one on the menu.
        - target: Non, il y a du beurre dans tout.
          pronunciation: nohn, eel yah dew buhr dahn too
          meaning: No, there’s butter in everything.
    ask-gluten-free-options:
      intent: ask_gluten_free_options
      target: Vous avez des plats sans gluten ?
      pronunciation: voo zah-vay day plah sahn glew-tehn
      english: Do you have gluten-free dishes?
      responses:
        - target: Oui, mais on utilise de la farine en cuisine.
          pronunciation: wee, meh ohn new-tee-leez duh lah fah-reen ahn kwee-zeen
          meaning: Yes, but we use flour in the kitchen.
        - target: Vous avez la maladie cœliaque ?
          pronunciation: voo zah-vay lah mah-lah-dee say-lyahk
          meaning: Do you have coeliac disease?
          answers:
            - target: Oui, même des traces me rendent malade.
              pronunciation: wee, mehm day trahs muh rahnd mah-lahd
              english: Yes, even traces make me ill.
            - target: Non, c’est une intolérance.
              pronunciation: nohn, seh tewn an-toh-lay-rahns
              english: No, it’s an intolerance.
    ask-lactose-free-options:
      intent: ask_lactose_free_options
      target: Vous avez quelque chose sans lactose ?
      pronunciation: voo zah-vay kehl-kuh shohz sahn lahk-tohz
      english: Do you have anything lactose-free?
      responses:
        - target: Je vais voir avec la cuisine.
          pronunciation: zhuh veh vwahr ah-vehk lah kwee-zeen
          meaning: I’ll check with the kitchen.
        - target: Non, tout est à la crème ou au lait.
          pronunciation: nohn, too teh tah lah krehm oo oh leh
          meaning: No, everything has cream or milk in it.
    ask-halal-options:
      intent: ask_halal_options
      target: Vous avez des plats halal ?
      pronunciation: voo zah-vay day plah ah-lahl
      english: Do you have halal food?
      responses:
        - target: Oui, voici le certificat.
          pronunciation: wee, vwah-see luh sehr-tee-fee-kah
          meaning: Yes, here’s the certificate.
        - target: Non, mais on a du poisson.
          pronunciation: nohn, meh ohn nah dew pwah-sohn
          meaning: No, but we have fish.
    ask-kosher-options:
      intent: ask_kosher_options
      target: Vous avez des plats casher ?
      pronunciation: voo zah-vay day plah kah-shehr
      english: Do you have kosher food?
      responses:
        - target: Oui, le certificat est affiché à l’entrée.
          pronunciation: wee, luh sehr-tee-fee-kah eh tah-fee-shay ah lahn-tray
          meaning: Yes, the certificate is displayed at the entrance.
        - target: Non, rien de certifié.
          pronunciation: nohn, ryan duh sehr-tee-fyay
          meaning: No, nothing certified.
    state-food-avoided:
      intent: state_food_avoided
      target: Je ne mange pas {food}.
      pronunciation: zhuh nuh mahnzh pah {food}
      english: I don’t eat {food}.
      slots: {food: avoided_food=pork}
      responses:
        - target: Je vous montre les plats qui n’en contiennent pas.
          pronunciation: zhuh voo mohntr lay plah kee nahn kohn-tyehn pah
          meaning: I’ll show you the dishes that don’t contain any.
        - target: C’est une allergie ?
          pronunciation: seh tewn ah-lehr-zhee
          meaning: Is it an allergy?
          answers:
            - target: Oui, une allergie grave.
              pronunciation: wee, ewn ah-lehr-zhee grahv
              english: Yes, a severe allergy.
            - target: Non, c’est un choix.
              pronunciation: nohn, seh tan shwah
              english: No, it’s a choice.
  Coeliac disease:
    coeliac:
      dietaryRestriction: coeliac
      target: J’ai la maladie cœliaque. Ce plat est-il sans gluten, sans blé, orge, seigle ni avoine, même à l’état de traces ?
      pronunciation: zhay lah mah-lah-dee say-lyahk, suh plah eh teel sahn glew-tehn, sahn blay, orzh, sehgl nee ah-vwahnn, mehm ah lay-tah duh trahs
      english: I have coeliac disease. Is this dish gluten-free, with no wheat, barley, rye or oats, not even traces?
      responses:
        - target: Ce plat est sans gluten, sans aucune trace.
          pronunciation: suh plah eh sahn glew-tehn, sahn zoh-kewn trahs
          meaning: This dish is gluten-free, with no traces at all.
          suitability: unknown
        - target: Ce plat contient du gluten.
          pronunciation: suh plah kohn-tyan dew glew-tehn
          meaning: This dish contains gluten.
          suitability: unsuitable
        - target: Je ne sais pas, je demande en cuisine.
          pronunciation: zhuh nuh seh pah, zhuh duh-mahnd ahn kwee-zeen
          meaning: I don’t know, I’ll ask the kitchen.
          suitability: unknown
    coeliac-traces:
      dietaryRestriction: coeliac
      target: Même une trace de gluten me rend malade. Pouvez-vous cuisiner à part, avec des ustensiles propres ?
      pronunciation: mehm ewn trahs duh glew-tehn muh rahn mah-lahd, poo-vay voo kwee-zee-nay ah pahr, ah-vehk day zews-tahn-seel propr
      english: Even a trace of gluten makes me ill. Can you cook separately, with clean utensils?
      responses:
        - target: Ce sera préparé à part, sans contact.
          pronunciation: suh suh-rah pray-pah-ray ah pahr, sahn kohn-tahkt
          meaning: It will be prepared separately, with no contact.
          suitability: unknown
        - target: On ne peut pas éviter les traces.
          pronunciation: ohn nuh puh pah ay-vee-tay lay trahs
          meaning: We can’t avoid traces.
          suitability: unsuitable
        - target: Je dois voir avec le chef.
          pronunciation: zhuh dwah vwahr ah-vehk luh shehf
          meaning: I need to check with the chef.
          suitability: unknown
    coeliac-galette:
      dietaryRestriction: coeliac
      target: La galette est pur sarrasin, cuite sans contact avec le froment ?
      pronunciation: lah gah-leht eh pewr sah-rah-zan, kweet sahn kohn-tahkt ah-vehk luh froh-mahn
      english: Is the galette pure buckwheat, cooked with no contact with wheat?
      responses:
        - target: Pur sarrasin, sur une plaque réservée.
          pronunciation: pewr sah-rah-zan, sewr ewn plahk ray-zehr-vay
          meaning: Pure buckwheat, on its own griddle.
          suitability: unknown
        - target: Elle est en contact avec du blé.
          pronunciation: ehl eh tahn kohn-tahkt ah-vehk dew blay
          meaning: It comes into contact with wheat.
          suitability: unsuitable
        - target: Il faut que je vérifie la pâte.
          pronunciation: eel foh kuh zhuh vay-ree-fee lah paht
          meaning: I need to check the batter.
          suitability: unknown
    coeliac-fryer:
      dietaryRestriction: coeliac
      target: Les frites cuisent dans la même huile que les produits panés ?
      pronunciation: lay freet kweez dahn lah mehm weel kuh lay proh-dwee pah-nay
      english: Are the chips fried in the same oil as breaded food?
      responses:
        - target: Elles sont sans gluten et ont leur propre friteuse.
          pronunciation: ehl sohn sahn glew-tehn ay ohn luhr propr free-tuhz
          meaning: They’re gluten-free and have their own fryer.
          suitability: unknown
        - target: Tout cuit dans la même huile.
          pronunciation: too kwee dahn lah mehm weel
          meaning: Everything is fried in the same oil.
          suitability: unsuitable
        - target: Je ne sais pas quelle friteuse on utilise.
          pronunciation: zhuh nuh seh pah kehl free-tuhz ohn new-tee-leez
          meaning: I don’t know which fryer we use.
          suitability: unknown
  Peanuts and tree nuts:
    peanuts:
      dietaryRestriction: peanuts
      target: J’ai une allergie grave à l’arachide, aux cacahuètes. Ce plat en contient-il, même des traces ?
      pronunciation: zhay ewn ah-lehr-zhee grahv ah lah-rah-sheed, oh kah-kah-weht, suh plah ahn kohn-tyan teel, mehm day trahs
      english: I have a severe peanut allergy. Does this dish contain any, even traces?
      responses:
        - target: Il n’y a aucune arachide dans ce plat, pas même des traces.
          pronunciation: eel nyah oh-kewn ah-rah-sheed dahn suh plah, pah mehm day trahs
          meaning: There is no peanut in this dish, not even traces.
          suitability: unknown
        - target: Ce plat contient de l’arachide.
          pronunciation: suh plah kohn-tyan duh lah-rah-sheed
          meaning: This dish contains peanut.
          suitability: unsuitable
        - target: Je ne sais pas, je vais vérifier.
          pronunciation: zhuh nuh seh pah, zhuh veh vay-ree-fyay
          meaning: I don’t know, I’ll check.
          suitability: unknown
    peanut-oil:
      dietaryRestriction: peanuts
      target: Y a-t-il de l’huile d’arachide ou un risque de traces ?
      pronunciation: yah teel duh lweel dah-rah-sheed oo an reesk duh trahs
      english: Is there any peanut oil, or a risk of traces?
      responses:
        - target: Aucune arachide n’entre dans notre cuisine.
          pronunciation: oh-kewn ah-rah-sheed nahntr dahn notr kwee-zeen
          meaning: We never have peanuts in our kitchen.
          suitability: unknown
        - target: On utilise de l’arachide en cuisine.
          pronunciation: ohn new-tee-leez duh lah-rah-sheed ahn kwee-zeen
          meaning: We use peanuts in the kitchen.
          suitability: unsuitable
        - target: Je dois regarder l’étiquette de l’huile.
          pronunciation: zhuh dwah ruh-gahr-day lay-tee-keht duh lweel
          meaning: I need to look at the label on the oil.
          suitability: unknown
    tree-nuts:
      dietaryRestriction: tree_nuts
      target: J’ai une allergie grave à tous les fruits à coque, comme les noix, noisettes et amandes. Y en a-t-il, même des traces ?
      pronunciation: zhay ewn ah-lehr-zhee grahv ah too lay frwee ah kok, kom lay nwah, nwah-zeht ay ah-mahnd, yahn nah teel, mehm day trahs
      english: I have a severe allergy to all tree nuts, such as walnuts, hazelnuts and almonds. Are there any in this, even traces?
      responses:
        - target: Il n’y a aucun fruit à coque, pas même des traces.
          pronunciation: eel nyah oh-kan frwee ah kok, pah mehm day trahs
          meaning: There are no tree nuts, not even traces.
          suitability: unknown
        - target: Ça contient des fruits à coque.
          pronunciation: sah kohn-tyan day frwee ah kok
          meaning: It contains tree nuts.
          suitability: unsuitable
        - target: Je ne peux pas vous l’assurer.
          pronunciation: zhuh nuh puh pah voo lah-sew-ray
          meaning: I can’t be sure.
          suitability: unknown
    hidden-nuts:
      dietaryRestriction: tree_nuts
      target: Y a-t-il du praliné, de la frangipane, de l’huile de noix ou des traces de fruits à coque ?
      pronunciation: yah teel dew prah-lee-nay, duh lah frahn-zhee-pahnn, duh lweel duh nwah oo day trahs duh frwee ah kok
      english: Is there any praline, frangipane, walnut oil or trace of tree nuts?
      responses:
        - target: Rien de tout ça, et aucune trace.
          pronunciation: ryan duh too sah, ay oh-kewn trahs
          meaning: None of those, and no traces.
          suitability: unknown
        - target: Il y en a, ne le prenez pas.
          pronunciation: eel yahn nah, nuh luh pruh-nay pah
          meaning: There is some, so don’t have it.
          suitability: unsuitable
        - target: Ce n’est pas fait ici, je ne sais pas.
          pronunciation: suh neh pah feh ee-see, zhuh nuh seh pah
          meaning: It isn’t made here, so I don’t know.
          suitability: unknown
  Milk and egg:
    milk:
      dietaryRestriction: milk
      target: Je suis allergique au lait, y compris au beurre, à la crème et au fromage. Ce plat en contient-il, même des traces ?
      pronunciation: zhuh swee zah-lehr-zheek oh leh, ee kohn-pree oh buhr, ah lah krehm ay oh froh-mahzh, suh plah ahn kohn-tyan teel, mehm day trahs
      english: I’m allergic to milk, including butter, cream and cheese. Does this dish contain any, even traces?
      responses:
        - target: Il n’y a aucun produit laitier, pas même des traces.
          pronunciation: eel nyah oh-kan proh-dwee leh-tyay, pah mehm day trahs
          meaning: There is no dairy in it, not even traces.
          suitability: unknown
        - target: Il contient des produits laitiers.
          pronunciation: eel kohn-tyan day proh-dwee leh-tyay
          meaning: It contains dairy.
          suitability: unsuitable
        - target: Je ne connais pas la recette, je demande.
          pronunciation: zhuh nuh koh-neh pah lah ruh-seht, zhuh duh-mahnd
          meaning: I don’t know the recipe, I’ll ask.
          suitability: unknown
    butter:
      dietaryRestriction: milk
      target: Pouvez-vous le cuire sans beurre, dans une poêle propre ?
      pronunciation: poo-vay voo luh kweer sahn buhr, dahn zewn pwahl propr
      english: Can you cook it without butter, in a clean pan?
      responses:
        - target: On le fera à l’huile, sans aucun laitage.
          pronunciation: ohn luh fuh-rah ah lweel, sahn zoh-kan leh-tahzh
          meaning: We’ll do it in oil, with no dairy at all.
          suitability: unknown
        - target: Il est déjà préparé au beurre.
          pronunciation: eel eh day-zhah pray-pah-ray oh buhr
          meaning: It’s already prepared with butter.
          suitability: unsuitable
        - target: Je demande si c’est possible.
          pronunciation: zhuh duh-mahnd see seh poh-seebl
          meaning: I’ll ask whether that’s possible.
          suitability: unknown
    egg:
      dietaryRestriction: egg
      target: Je suis allergique aux œufs. Y en a-t-il dans ce plat, même des traces ?
      pronunciation: zhuh swee zah-lehr-zheek oh zuh, yahn nah teel dahn suh plah, mehm day trahs
      english: I’m allergic to eggs. Are there any in this dish, even traces?
      responses:
        - target: Ce plat est sans œuf, sans aucune trace.
          pronunciation: suh plah eh sahn zuhf, sahn zoh-kewn trahs
          meaning: This dish is egg-free, with no traces at all.
          suitability: unknown
        - target: Ce plat contient de l’œuf.
          pronunciation: suh plah kohn-tyan duh luhf
          meaning: This dish contains egg.
          suitability: unsuitable
        - target: Je dois consulter la fiche.
          pronunciation: zhuh dwah kohn-sewl-tay lah feesh
          meaning: I need to look at the allergen sheet.
          suitability: unknown
    egg-glaze:
      dietaryRestriction: egg
      target: Y a-t-il de l’œuf dans la sauce, la pâte ou la dorure ?
      pronunciation: yah teel duh luhf dahn lah sohs, lah paht oo lah doh-rewr
      english: Is there egg in the sauce, the pastry or the glaze?
      responses:
        - target: Il n’y a pas du tout d’œuf.
          pronunciation: eel nyah pah dew too duhf
          meaning: There’s no egg at all.
          suitability: unknown
        - target: Il y a du jaune d’œuf.
          pronunciation: eel yah dew zhohnn duhf
          meaning: There is egg yolk.
          suitability: unsuitable
        - target: Pour la dorure, je ne sais pas.
          pronunciation: poor lah doh-rewr, zhuh nuh seh pah
          meaning: I don’t know about the glaze.
          suitability: unknown
  Fish and shellfish:
    fish:
      dietaryRestriction: fish
      target: Je suis allergique au poisson. Ce plat en contient-il, même des traces ?
      pronunciation: zhuh swee zah-lehr-zheek oh pwah-sohn, suh plah ahn kohn-tyan teel, mehm day trahs
      english: I’m allergic to fish. Does this dish contain any, even traces?
      responses:
        - target: Il ne contient aucun poisson, pas même des traces.
          pronunciation: eel nuh kohn-tyan oh-kan pwah-sohn, pah mehm day trahs
          meaning: It contains no fish, not even traces.
          suitability: unknown
        - target: Il y a du poisson dedans.
          pronunciation: eel yah dew pwah-sohn duh-dahn
          meaning: There is fish in it.
          suitability: unsuitable
        - target: Je vais poser la question au chef.
          pronunciation: zhuh veh poh-zay lah kehs-tyohn oh shehf
          meaning: I’ll ask the chef.
          suitability: unknown
    anchovy:
      dietaryRestriction: fish
      target: Y a-t-il des anchois, du fumet ou un contact avec du poisson ?
      pronunciation: yah teel day zahn-shwah, dew few-meh oo an kohn-tahkt ah-vehk dew pwah-sohn
      english: Are there anchovies or fish stock, or any contact with fish?
      responses:
        - target: Ni anchois, ni fumet, ni contact.
          pronunciation: nee ahn-shwah, nee few-meh, nee kohn-tahkt
          meaning: No anchovies, no stock and no contact.
          suitability: unknown
        - target: La sauce contient du poisson.
          pronunciation: lah sohs kohn-tyan dew pwah-sohn
          meaning: The sauce contains fish.
          suitability: unsuitable
        - target: Je dois vérifier la sauce.
          pronunciation: zhuh dwah vay-ree-fyay lah sohs
          meaning: I need to check the sauce.
          suitability: unknown
    shellfish:
      dietaryRestriction: shellfish
      target: Je suis allergique aux crustacés et aux mollusques, y compris les calamars et le poulpe. Y en a-t-il dans ce plat, même des traces ?
      pronunciation: zhuh swee zah-lehr-zheek oh krews-tah-say ay oh moh-lewsk, ee kohn-pree lay kah-lah-mahr ay luh poolp, yahn nah teel dahn suh
        plah, mehm day trahs
      english: I’m allergic to shellfish, both crustaceans and molluscs, including squid and octopus. Are there any in this dish, even traces?
      responses:
        - target: Il n’y a ni crustacés ni mollusques, pas même des traces.
          pronunciation: eel nyah nee krews-tah-say nee moh-lewsk, pah mehm day trahs
          meaning: There are no crustaceans or molluscs, not even traces.
          suitability: unknown
        - target: Il contient des fruits de mer.
          pronunciation: eel kohn-tyan day frwee duh mehr
          meaning: It contains shellfish.
          suitability: unsuitable
        - target: Je ne sais pas, attendez avant de commander.
          pronunciation: zhuh nuh seh pah, ah-tahn-day ah-vahn duh koh-mahn-day
          meaning: I don’t know. Wait before you order.
          suitability: unknown
    bisque:
      dietaryRestriction: shellfish
      target: Y a-t-il de la bisque, du jus de coquillages ou une cuisson avec des fruits de mer ?
      pronunciation: yah teel duh lah beesk, dew zhew duh koh-kee-yahzh oo ewn kwee-sohn ah-vehk day frwee duh mehr
      english: Is there bisque or shellfish stock, or is it cooked alongside shellfish?
      responses:
        - target: Aucun fruit de mer, et c’est cuit à part.
          pronunciation: oh-kan frwee duh mehr, ay seh kwee ah pahr
          meaning: No shellfish, and it’s cooked separately.
          suitability: unknown
        - target: C’est en contact avec des fruits de mer.
          pronunciation: seh tahn kohn-tahkt ah-vehk day frwee duh mehr
          meaning: It comes into contact with shellfish.
          suitability: unsuitable
        - target: Je ne sais pas ce qu’il y a dans le bouillon.
          pronunciation: zhuh nuh seh pah suh keel yah dahn luh boo-yohn
          meaning: I don’t know what’s in the stock.
          suitability: unknown
  Sesame and soy:
    sesame:
      dietaryRestriction: sesame
      target: Je suis allergique au sésame, en graines comme en huile. Ce plat en contient-il, même des traces ?
      pronunciation: zhuh swee zah-lehr-zheek oh say-zahm, ahn grehn kom ahn nweel, suh plah ahn kohn-tyan teel, mehm day trahs
      english: I’m allergic to sesame, both seeds and oil. Does this dish contain any, even traces?
      responses:
        - target: Ce plat est sans sésame, sans aucune trace.
          pronunciation: suh plah eh sahn say-zahm, sahn zoh-kewn trahs
          meaning: This dish is sesame-free, with no traces at all.
          suitability: unknown
        - target: Ce plat contient du sésame.
          pronunciation: suh plah kohn-tyan dew say-zahm
          meaning: This dish contains sesame.
          suitability: unsuitable
        - target: Je dois me renseigner.
          pronunciation: zhuh dwah muh rahn-seh-nyay
          meaning: I need to find out.
          suitability: unknown
    sesame-bread:
      dietaryRestriction: sesame
      target: Le pain peut-il contenir du sésame, même des traces ?
      pronunciation: luh pan puh-teel kohn-tuh-neer dew say-zahm, mehm day trahs
      english: Could the bread contain sesame, even traces?
      responses:
        - target: Il est garanti sans sésame.
          pronunciation: eel eh gah-rahn-tee sahn say-zahm
          meaning: It’s guaranteed sesame-free.
          suitability: unknown
        - target: Il est en contact avec des pains au sésame.
          pronunciation: eel eh tahn kohn-tahkt ah-vehk day pan oh say-zahm
          meaning: It comes into contact with sesame loaves.
          suitability: unsuitable
        - target: Il vient du boulanger, je ne sais pas.
          pronunciation: eel vyan dew boo-lahn-zhay, zhuh nuh seh pah
          meaning: It comes from the baker, so I don’t know.
          suitability: unknown
    soy:
      dietaryRestriction: soy
      target: Je suis allergique au soja. Y en a-t-il dans ce plat, même des traces ?
      pronunciation: zhuh swee zah-lehr-zheek oh soh-zhah, yahn nah teel dahn suh plah, mehm day trahs
      english: I’m allergic to soy. Is there any in this dish, even traces?
      responses:
        - target: Il n’y a pas de soja, pas même des traces.
          pronunciation: eel nyah pah duh soh-zhah, pah mehm day trahs
          meaning: There is no soy, not even traces.
          suitability: unknown
        - target: Il contient du soja.
          pronunciation: eel kohn-tyan dew soh-zhah
          meaning: It contains soy.
          suitability: unsuitable
        - target: Je vais lire les ingrédients.
          pronunciation: zhuh veh leer lay zan-gray-dyahn
          meaning: I’ll go and read the ingredients.
          suitability: unknown
    lecithin:
      dietaryRestriction: soy
      target: Y a-t-il de la sauce soja, de la farine de soja ou de la lécithine de soja ?
      pronunciation: yah teel duh lah sohs soh-zhah, duh lah fah-reen duh soh-zhah oo duh lah lay-see-teen duh soh-zhah
      english: Is there any soy sauce, soy flour or soy lecithin?
      responses:
        - target: Pas de soja, sous aucune forme.
          pronunciation: pah duh soh-zhah, soo zoh-kewn form
          meaning: No soy in any form.
          suitability: unknown
        - target: Il y a de la lécithine de soja.
          pronunciation: eel yah duh lah lay-see-teen duh soh-zhah
          meaning: There is soy lecithin.
          suitability: unsuitable
        - target: Je n’ai plus l’emballage pour vérifier.
          pronunciation: zhuh nay plew lahn-bah-lahzh poor vay-ree-fyay
          meaning: I no longer have the packet to check.
          suitability: unknown
  Vegetarian and vegan:
    vegetarian:
      dietaryRestriction: vegetarian
      target: Je suis végétarien. Ce plat est-il sans viande ni poisson ?
      pronunciation: zhuh swee vay-zhay-tah-ryan, suh plah eh teel sahn vyahnd nee pwah-sohn
      feminineForm:
        target: Je suis végétarienne. Ce plat est-il sans viande ni poisson ?
        pronunciation: zhuh swee vay-zhay-tah-ryehn, suh plah eh teel sahn vyahnd nee pwah-sohn
      english: I’m vegetarian. Is this dish free of meat and fish?
      responses:
        - target: Il n’y a ni viande ni poisson.
          pronunciation: eel nyah nee vyahnd nee pwah-sohn
          meaning: There is no meat or fish.
          suitability: unknown
        - target: Ce plat n’est pas végétarien.
          pronunciation: suh plah neh pah vay-zhay-tah-ryan
          meaning: This dish is not vegetarian.
          suitability: unsuitable
        - target: Je vérifie auprès de la cuisine.
          pronunciation: zhuh vay-ree-fee oh-preh duh lah kwee-zeen
          meaning: I’ll check with the kitchen.
          suitability: unknown
    stock:
      dietaryRestriction: vegetarian
      target: Y a-t-il des lardons, du bouillon de viande, de la graisse de canard ou de la gélatine ?
      pronunciation: yah teel day lahr-dohn, dew boo-yohn duh vyahnd, duh lah grehs duh kah-nahr oo duh lah zhay-lah-teen
      english: Is there any bacon, meat stock, duck fat or gelatine?
      responses:
        - target: Rien de tout ça, c’est végétarien.
          pronunciation: ryan duh too sah, seh vay-zhay-tah-ryan
          meaning: None of those, it’s vegetarian.
          suitability: unknown
        - target: Il y en a, ce n’est pas végétarien.
          pronunciation: eel yahn nah, suh neh pah vay-zhay-tah-ryan
          meaning: There is some, so it’s not vegetarian.
          suitability: unsuitable
        - target: Pour le bouillon, je ne sais pas.
          pronunciation: poor luh boo-yohn, zhuh nuh seh pah
          meaning: I don’t know about the stock.
          suitability: unknown
    vegan:
      dietaryRestriction: vegan
      target: Je ne mange ni viande, ni poisson, ni œufs, ni laitages, ni miel. Ce plat est-il végane ?
      pronunciation: zhuh nuh mahnzh nee vyahnd, nee pwah-sohn, nee uh, nee leh-tahzh, nee myehl, suh plah eh teel vay-gahnn
      english: I don’t eat meat, fish, eggs, dairy or honey. Is this dish vegan?
      responses:
        - target: Il est cent pour cent végétal.
          pronunciation: eel eh sahn poor sahn vay-zhay-tahl
          meaning: It’s entirely plant-based.
          suitability: unknown
        - target: Il contient des produits animaux.
          pronunciation: eel kohn-tyan day proh-dwee ah-nee-moh
          meaning: It contains animal products.
          suitability: unsuitable
        - target: Je ne sais pas, je me renseigne.
          pronunciation: zhuh nuh seh pah, zhuh muh rahn-sehny
          meaning: I don’t know, I’ll find out.
          suitability: unknown
    vegan-plate:
      dietaryRestriction: vegan
      target: Le chef peut-il faire une assiette de légumes sans beurre ni autre produit animal ?
      pronunciation: luh shehf puh teel fehr ewn ah-syeht duh lay-gewm sahn buhr nee ohtr proh-dwee ah-nee-mahl
      english: Can the chef make a plate of vegetables without butter or any other animal product?
      responses:
        - target: Il vous fait une assiette végane.
          pronunciation: eel voo feh ewn ah-syeht vay-gahnn
          meaning: He’ll make you a vegan plate.
          suitability: unknown
        - target: Tous les légumes sont déjà au beurre.
          pronunciation: too lay lay-gewm sohn day-zhah oh buhr
          meaning: All the vegetables are already cooked in butter.
          suitability: unsuitable
        - target: Je vais lui demander.
          pronunciation: zhuh veh lwee duh-mahn-day
          meaning: I’ll go and ask him.
          suitability: unknown
  Halal and kosher:
    halal:
      dietaryRestriction: halal
      target: Je mange halal. Cette viande est-elle certifiée halal ?
      pronunciation: zhuh mahnzh ah-lahl, seht vyahnd eh tehl sehr-tee-fyay ah-lahl
      english: I eat halal. Is this meat certified halal?
      responses:
        - target: Elle est certifiée halal.
          pronunciation: ehl eh sehr-tee-fyay ah-lahl
          meaning: It’s certified halal.
          suitability: unknown
        - target: Notre viande n’est pas halal.
          pronunciation: notr vyahnd neh pah ah-lahl
          meaning: Our meat is not halal.
          suitability: unsuitable
        - target: Je dois demander au patron.
          pronunciation: zhuh dwah duh-mahn-day oh pah-trohn
          meaning: I need to ask the owner.
          suitability: unknown
    pork-wine:
      dietaryRestriction: halal
      target: Y a-t-il du porc, de la gélatine ou de l’alcool, même dans la sauce ?
      pronunciation: yah teel dew por, duh lah zhay-lah-teen oo duh lahl-kol, mehm dahn lah sohs
      english: Is there any pork, gelatine or alcohol, even in the sauce?
      responses:
        - target: Ni porc, ni gélatine, ni alcool.
          pronunciation: nee por, nee zhay-lah-teen, nee ahl-kol
          meaning: No pork, no gelatine and no alcohol.
          suitability: unknown
        - target: Il y en a dans la recette.
          pronunciation: eel yahn nah dahn lah ruh-seht
          meaning: There is some in the recipe.
          suitability: unsuitable
        - target: Pour la sauce, je dois vérifier.
          pronunciation: poor lah sohs, zhuh dwah vay-ree-fyay
          meaning: I need to check the sauce.
          suitability: unknown
    kosher:
      dietaryRestriction: kosher
      target: Je mange casher. Votre cuisine est-elle sous contrôle rabbinique ?
      pronunciation: zhuh mahnzh kah-shehr, votr kwee-zeen eh tehl soo kohn-trohl rah-bee-neek
      english: I keep kosher. Is your kitchen under rabbinical supervision?
      responses:
        - target: Elle est casher, voici le certificat.
          pronunciation: ehl eh kah-shehr, vwah-see luh sehr-tee-fee-kah
          meaning: It’s kosher, here’s the certificate.
          suitability: unknown
        - target: Notre cuisine n’est pas casher.
          pronunciation: notr kwee-zeen neh pah kah-shehr
          meaning: Our kitchen is not kosher.
          suitability: unsuitable
        - target: Je ne sais pas, j’appelle le responsable.
          pronunciation: zhuh nuh seh pah, zhah-pehl luh rehs-pohn-sahbl
          meaning: I don’t know, I’ll call the manager.
          suitability: unknown
    kosher-sealed:
      dietaryRestriction: kosher
      target: Avez-vous un produit certifié casher, dans son emballage fermé ?
      pronunciation: ah-vay voo an proh-dwee sehr-tee-fyay kah-shehr, dahn sohn nahn-bah-lahzh fehr-may
      english: Do you have anything certified kosher, in a sealed packet?
      responses:
        - target: Celui-ci est certifié et scellé.
          pronunciation: suh-lwee see eh sehr-tee-fyay ay seh-lay
          meaning: This one is certified and sealed.
          suitability: unknown
        - target: Nous n’avons rien de casher.
          pronunciation: noo nah-vohn ryan duh kah-shehr
          meaning: We have nothing kosher.
          suitability: unsuitable
        - target: Je ne connais pas les logos, regardez.
          pronunciation: zhuh nuh koh-neh pah lay loh-goh, ruh-gahr-day
          meaning: I don’t know the symbols, have a look.
          suitability: unknown
