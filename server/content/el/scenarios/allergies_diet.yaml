note: >-
  Show the first phrase for your restriction before ordering, and ask for the cook if the waiter hesitates. “Nistísimo”, fasting food, has
  no meat, dairy or egg, but may contain shellfish, roe, honey, nuts or sesame. Bread is hidden in dips and meatballs, and fryers are
  usually shared. A reply is no guarantee, so carry your medication.
sections:
  Any allergy:
    allergen-list:
      intent: ask_allergen_list
      target: Έχετε κατάλογο με τα αλλεργιογόνα;
      english: Do you have an allergen list?
      responses:
        - target: Ναι, σας τον φέρνω.
          meaning: Yes, I’ll bring it.
        - target: Όχι, θα φωνάξω τον μάγειρα.
          meaning: No, I’ll call the cook.
    show-cook:
      target: Δείξτε το στον μάγειρα, παρακαλώ. Είναι σοβαρό.
      english: Please show this to the cook. It’s serious.
      responses:
        - target: Να πάρω το κινητό στην κουζίνα;
          meaning: May I take your phone to the kitchen?
          answers:
            - target: Ναι, βεβαίως.
              english: Yes, certainly.
            - target: Καλύτερα να έρθει εδώ.
              english: I’d rather the cook came here.
        - target: Θα έρθει να σας μιλήσει.
          meaning: He’ll come and speak to you.
    confirm:
      target: Αυτό είναι το πιάτο για το άτομο με την αλλεργία;
      english: Is this the dish for the person with the allergy?
      responses:
        - target: Ναι, αυτό ετοιμάστηκε χωριστά.
          meaning: Yes, this one was prepared separately.
        - target: Μην το φάτε ακόμα, πάω να σιγουρευτώ.
          meaning: Don’t eat it yet. I’ll go and make sure.
    any-allergy:
      speakerRole: staff
      target: Έχει κανείς κάποια αλλεργία;
      english: Does anyone have an allergy?
      responses:
        - target: Ναι, εγώ. Διαβάστε αυτό.
          meaning: Yes, I do. Read this.
        - target: Όχι, τρώμε τα πάντα.
          meaning: No, we eat everything.
    state-food-allergy:
      intent: state_food_allergy
      target: Έχω σοβαρή αλλεργία {to_food}. Περιέχει αυτό το πιάτο έστω και ίχνη;
      english: I have a severe allergy to {to_food}. Does this dish contain any, even traces?
      slots: {to_food: to_food}
      responses:
        - target: Δεν περιέχει καθόλου, ούτε ίχνη.
          meaning: It contains none at all, not even traces.
        - target: Περιέχει ή μπορεί να περιέχει, μην το φάτε.
          meaning: It does contain some, or may do. Don’t eat it.
        - target: Δεν ξέρω, θα ρωτήσω στην κουζίνα.
          meaning: I don’t know. I’ll ask in the kitchen.
    state-child-food-allergy:
      intent: state_child_food_allergy
      target: Το παιδί μου έχει σοβαρή αλλεργία {to_food}. Περιέχει αυτό το πιάτο έστω και ίχνη;
      english: My child has a severe allergy to {to_food}. Does this dish contain any, even traces?
      slots: {to_food: to_food=egg}
      responses:
        - target: Δεν περιέχει καθόλου, ούτε ίχνη.
          meaning: It contains none at all, not even traces.
        - target: Περιέχει ή μπορεί να περιέχει, να μην το φάει.
          meaning: It does contain some, or may do. Your child mustn’t eat it.
        - target: Δεν ξέρω, θα ρωτήσω στην κουζίνα.
          meaning: I don’t know. I’ll ask in the kitchen.
    ask-dish-ingredients:
      intent: ask_dish_ingredients
      target: Τι υλικά έχει αυτό το πιάτο;
      english: What’s in this dish?
      responses:
        - target: Θα σας τα γράψω όλα.
          meaning: I’ll write it all down for you.
        - target: Δεν ξέρω, θα ρωτήσω στην κουζίνα.
          meaning: I don’t know. I’ll ask in the kitchen.
    ask-contains-food:
      intent: ask_contains_food
      target: Αυτό περιέχει {food};
      english: Does this contain {food}?
      slots: {food: food=milk}
      responses:
        - target: Ναι, περιέχει.
          meaning: Yes, it does.
        - target: Η συνταγή δεν έχει, αλλά για ίχνη δεν ξέρω.
          meaning: The recipe has none, but I don’t know about traces.
        - target: Δεν ξέρω, θα ρωτήσω στην κουζίνα.
          meaning: I don’t know. I’ll ask in the kitchen.
    state-food-intolerance:
      intent: state_food_intolerance
      target: Έχω δυσανεξία {to_food}.
      english: I have an intolerance to {to_food}.
      slots: {to_food: to_food=onion}
      responses:
        - target: Θα το πω στην κουζίνα.
          meaning: I’ll tell the kitchen.
        - target: Τότε μην πάρετε αυτό το πιάτο.
          meaning: Then don’t have this dish.
    ask-clean-utensils:
      intent: ask_clean_utensils
      target: Μπορείτε να χρησιμοποιήσετε καθαρά τηγάνια, επιφάνειες κοπής και σκεύη;
      english: Can you use clean pans, boards and utensils?
      responses:
        - target: Ναι, θα το ετοιμάσουμε χωριστά.
          meaning: Yes, we’ll prepare it separately.
        - target: Δεν μπορώ να το εγγυηθώ.
          meaning: I can’t guarantee it.
    ask-check-with-chef:
      intent: ask_check_with_chef
      target: Μπορείτε να ρωτήσετε τον μάγειρα;
      english: Could you check with the chef?
      responses:
        - target: Πάω αμέσως.
          meaning: I’ll go right away.
        - target: Δεν είναι εδώ αυτή τη στιγμή.
          meaning: The chef isn’t here at the moment.
  What is there for me?:
    ask-vegetarian-options:
      intent: ask_vegetarian_options
      target: Έχετε πιάτα για χορτοφάγους;
      english: Do you have vegetarian dishes?
      responses:
        - target: Ναι, φάβα, γίγαντες και μπριάμ.
          meaning: Yes, split-pea purée, giant beans and roast vegetables.
        - target: Μόνο σαλάτες.
          meaning: Only salads.
    ask-vegan-options:
      intent: ask_vegan_options
      target: Έχετε πιάτα βίγκαν, χωρίς τίποτα ζωικό;
      english: Do you have vegan dishes, with nothing from animals?
      responses:
        - target: Ναι, τα λαδερά, χωρίς τη φέτα.
          meaning: Yes, the vegetables cooked in oil, without the feta.
        - target: Δυστυχώς όχι.
          meaning: Unfortunately not.
    ask-gluten-free-options:
      intent: ask_gluten_free_options
      target: Έχετε πιάτα χωρίς γλουτένη;
      english: Do you have gluten-free dishes?
      responses:
        - target: Έχουμε, αλλά δεν μπορώ να αποκλείσω τα ίχνη.
          meaning: We do, but I can’t rule out traces.
        - target: Δυστυχώς όχι.
          meaning: Unfortunately not.
        - target: Δεν ξέρω, θα ρωτήσω στην κουζίνα.
          meaning: I don’t know. I’ll ask in the kitchen.
    ask-lactose-free-options:
      intent: ask_lactose_free_options
      target: Έχετε κάτι χωρίς λακτόζη;
      english: Do you have anything lactose-free?
      responses:
        - target: Ναι, θα σας δείξω στον κατάλογο.
          meaning: Yes, I’ll show you on the menu.
        - target: Δεν ξέρω, θα ρωτήσω στην κουζίνα.
          meaning: I don’t know. I’ll ask in the kitchen.
    state-food-avoided:
      intent: state_food_avoided
      target: Δεν τρώω {food}.
      english: I don’t eat {food}.
      slots: {food: food=pork}
      responses:
        - target: Θα σας προτείνω κάτι άλλο.
          meaning: I’ll suggest something else.
        - target: Είναι αλλεργία;
          meaning: Is it an allergy?
          answers:
            - target: Ναι, είναι αλλεργία.
              english: Yes, it’s an allergy.
            - target: Όχι, είναι επιλογή μου.
              english: No, it’s my choice.
    ask-halal-options:
      intent: ask_halal_options
      target: Έχετε φαγητό χαλάλ;
      english: Do you have halal food?
      responses:
        - target: Ναι, ορίστε η πιστοποίηση.
          meaning: Yes, here’s the certificate.
        - target: Όχι, αλλά έχουμε ψάρι και λαχανικά.
          meaning: No, but we have fish and vegetables.
    ask-kosher-options:
      intent: ask_kosher_options
      target: Έχετε φαγητό κοσέρ;
      english: Do you have kosher food?
      responses:
        - target: Μόνο συσκευασμένο, δείτε τη σφραγίδα.
          meaning: Only pre-packed. Look at the seal.
        - target: Όχι, η κουζίνα μας δεν είναι κοσέρ.
          meaning: No, our kitchen isn’t kosher.
  Coeliac disease:
    coeliac:
      dietaryRestriction: coeliac
      target: Έχω κοιλιοκάκη. Δεν κάνει να φάω γλουτένη, δηλαδή σιτάρι, κριθάρι, σίκαλη και βρώμη. Περιέχει αυτό γλουτένη, έστω και ίχνη;
      english: I have coeliac disease. I can’t eat gluten, meaning wheat, barley, rye and oats. Does this contain gluten, even traces?
      responses:
        - target: Δεν έχει καθόλου γλουτένη, ούτε ίχνη.
          meaning: It has no gluten at all, not even traces.
          suitability: unknown
        - target: Έχει αλεύρι, μην το φάτε.
          meaning: It contains flour. Don’t eat it.
          suitability: unsuitable
        - target: Δεν ξέρω, θα ρωτήσω στην κουζίνα.
          meaning: I don’t know. I’ll ask in the kitchen.
          suitability: unknown
    coeliac-utensils:
      dietaryRestriction: coeliac
      target: Ακόμα και τα ίχνη γλουτένης με αρρωσταίνουν. Το ετοιμάζετε χωριστά, με καθαρά σκεύη;
      english: Even traces of gluten make me ill. Do you prepare it separately, with clean utensils?
      responses:
        - target: Το ετοιμάζουμε χωριστά, με καθαρά σκεύη.
          meaning: We prepare it separately, with clean utensils.
          suitability: unknown
        - target: Ψήνεται στην ίδια σχάρα με το ψωμί.
          meaning: It’s cooked on the same grill as the bread.
          suitability: unsuitable
        - target: Δεν μπορώ να το εγγυηθώ.
          meaning: I can’t guarantee it.
          suitability: unknown
    coeliac-fryer:
      dietaryRestriction: coeliac
      target: Οι πατάτες τηγανίζονται στο ίδιο λάδι με τα αλευρωμένα;
      english: Are the chips fried in the same oil as floured food?
      responses:
        - target: Έχουν δικό τους λάδι, χωρίς αλεύρι.
          meaning: They have their own oil, with no flour.
          suitability: unknown
        - target: Όλα μπαίνουν στο ίδιο λάδι.
          meaning: Everything goes in the same oil.
          suitability: unsuitable
        - target: Δεν ξέρω, θα ρωτήσω τον μάγειρα.
          meaning: I don’t know. I’ll ask the cook.
          suitability: unknown
    coeliac-hidden:
      dietaryRestriction: coeliac
      target: Έχει μέσα ψωμί, παξιμάδι, σιμιγδάλι ή κριθαράκι;
      english: Does it contain bread, rusk, semolina or orzo?
      responses:
        - target: Δεν έχει τίποτα από αυτά, ούτε αλεύρι.
          meaning: It has none of those, and no flour.
          suitability: unknown
        - target: Έχει ψωμί στο μείγμα.
          meaning: There’s bread in the mixture.
          suitability: unsuitable
        - target: Το παίρνουμε έτοιμο, δεν ξέρω.
          meaning: We buy it ready-made. I don’t know.
          suitability: unknown
  Peanuts and tree nuts:
    peanuts:
      dietaryRestriction: peanuts
      target: Έχω σοβαρή αλλεργία στα αράπικα φιστίκια, δηλαδή στις αραχίδες. Περιέχει αυτό αράπικο φιστίκι, έστω και ίχνη;
      english: I have a severe peanut allergy. Does this contain peanuts, even traces?
      responses:
        - target: Δεν περιέχει καθόλου αράπικο φιστίκι, ούτε ίχνη.
          meaning: It contains no peanuts at all, not even traces.
          suitability: unknown
        - target: Περιέχει αράπικο φιστίκι, μην το φάτε.
          meaning: It contains peanuts. Don’t eat it.
          suitability: unsuitable
        - target: Δεν ξέρω, θα ελέγξω τα υλικά.
          meaning: I don’t know. I’ll check the ingredients.
          suitability: unknown
    peanut-oil:
      dietaryRestriction: peanuts
      target: Χρησιμοποιείτε φιστικέλαιο ή φιστικοβούτυρο; Ακόμα και τα ίχνη είναι επικίνδυνα.
      english: Do you use peanut oil or peanut butter? Even traces are dangerous.
      responses:
        - target: Δεν έχουμε τίποτα με αράπικο φιστίκι στην κουζίνα.
          meaning: We have nothing with peanuts in the kitchen.
          suitability: unknown
        - target: Τα χρησιμοποιούμε, μπορεί να έχει ίχνη.
          meaning: We use them. There may be traces.
          suitability: unsuitable
        - target: Δεν ξέρω, πρέπει να δω τις ετικέτες.
          meaning: I don’t know. I need to check the labels.
          suitability: unknown
    tree-nuts:
      dietaryRestriction: tree_nuts
      target: Έχω σοβαρή αλλεργία στους ξηρούς καρπούς, όπως καρύδια, αμύγδαλα, φουντούκια, κάσιους και φιστίκια Αιγίνης. Έχει αυτό ξηρούς
        καρπούς, έστω και ίχνη;
      english: I have a severe allergy to nuts, such as walnuts, almonds, hazelnuts, cashews and pistachios. Does this contain nuts, even traces?
      responses:
        - target: Δεν έχει κανέναν ξηρό καρπό, ούτε ίχνη.
          meaning: It contains no nuts of any kind, not even traces.
          suitability: unknown
        - target: Έχει καρύδια, μην το φάτε.
          meaning: It contains walnuts. Don’t eat it.
          suitability: unsuitable
        - target: Δεν ξέρω, να ρωτήσω τον σεφ.
          meaning: I don’t know. Let me ask the chef.
          suitability: unknown
    tree-nuts-hidden:
      dietaryRestriction: tree_nuts
      target: Μήπως η σάλτσα ή η γέμιση έχει τριμμένους ξηρούς καρπούς ή κουκουνάρι;
      english: Might the sauce or filling contain ground nuts or pine nuts?
      responses:
        - target: Δεν έχει ούτε ξηρούς καρπούς ούτε κουκουνάρι.
          meaning: It has neither nuts nor pine nuts.
          suitability: unknown
        - target: Έχει τριμμένο αμύγδαλο.
          meaning: It contains ground almond.
          suitability: unsuitable
        - target: Δεν μπορώ να αποκλείσω τα ίχνη.
          meaning: I can’t rule out traces.
          suitability: unknown
  Milk and egg:
    milk:
      dietaryRestriction: milk
      target: Έχω αλλεργία σε κάθε είδους γάλα, αγελαδινό, πρόβειο και κατσικίσιο. Έχει αυτό γάλα, κρέμα γάλακτος, τυρί, γιαούρτι ή βούτυρο, έστω
        και ίχνη;
      english: I’m allergic to every kind of milk, cow’s, sheep’s and goat’s. Does this contain milk, cream, cheese, yoghurt or butter, even traces?
      responses:
        - target: Δεν έχει κανένα γαλακτοκομικό, ούτε ίχνη.
          meaning: It contains no dairy at all, not even traces.
          suitability: unknown
        - target: Έχει τυρί, μην το φάτε.
          meaning: It contains cheese. Don’t eat it.
          suitability: unsuitable
        - target: Δεν ξέρω αν έχει βούτυρο, θα ρωτήσω.
          meaning: I don’t know if it has butter. I’ll ask.
          suitability: unknown
    milk-feta:
      dietaryRestriction: milk
      target: Γίνεται χωρίς φέτα και χωρίς κανένα γαλακτοκομικό από την αρχή; Δεν αρκεί να τα βγάλετε.
      english: Can it be made without feta or any dairy from the start? Taking it off isn’t enough.
      responses:
        - target: Θα το φτιάξουμε από την αρχή χωρίς γαλακτοκομικά.
          meaning: We’ll make it from scratch without dairy.
          suitability: unknown
        - target: Δεν γίνεται, το τυρί είναι ήδη μέσα.
          meaning: It can’t be done. The cheese is already in it.
          suitability: unsuitable
        - target: Δεν ξέρω αν γίνεται, θα ρωτήσω.
          meaning: I don’t know if it can. I’ll ask.
          suitability: unknown
    egg:
      dietaryRestriction: egg
      target: Έχω αλλεργία στο αυγό. Περιέχει αυτό αυγό σε οποιαδήποτε μορφή, έστω και ίχνη;
      english: I’m allergic to egg. Does this contain egg in any form, even traces?
      responses:
        - target: Δεν περιέχει καθόλου αυγό, ούτε ίχνη.
          meaning: It contains no egg at all, not even traces.
          suitability: unknown
        - target: Περιέχει αυγό, μην το φάτε.
          meaning: It contains egg. Don’t eat it.
          suitability: unsuitable
        - target: Δεν ξέρω, θα δω τη συνταγή.
          meaning: I don’t know. I’ll check the recipe.
          suitability: unknown
    egg-hidden:
      dietaryRestriction: egg
      target: Έχει αυγολέμονο, μαγιονέζα ή αυγό στην μπεσαμέλ;
      english: Does it have egg-lemon sauce, mayonnaise or egg in the béchamel?
      responses:
        - target: Δεν έχει αυγό πουθενά.
          meaning: There’s no egg in any of it.
          suitability: unknown
        - target: Η σάλτσα γίνεται με αυγό.
          meaning: The sauce is made with egg.
          suitability: unsuitable
        - target: Η σάλτσα έρχεται έτοιμη, δεν ξέρω.
          meaning: The sauce comes ready-made. I don’t know.
          suitability: unknown
  Fish and shellfish:
    fish:
      dietaryRestriction: fish
      target: Έχω αλλεργία στο ψάρι. Έχει αυτό ψάρι, αντζούγιες, ταραμά ή ζωμό ψαριού, έστω και ίχνη;
      english: I’m allergic to fish. Does this contain fish, anchovies, roe or fish stock, even traces?
      responses:
        - target: Δεν έχει τίποτα από ψάρι, ούτε ίχνη.
          meaning: It contains nothing from fish, not even traces.
          suitability: unknown
        - target: Έχει ψάρι, μην το φάτε.
          meaning: It contains fish. Don’t eat it.
          suitability: unsuitable
        - target: Δεν ξέρω τι ζωμό έχει, θα ρωτήσω.
          meaning: I don’t know which stock it has. I’ll ask.
          suitability: unknown
    fish-grill:
      dietaryRestriction: fish
      target: Μαγειρεύεται στην ίδια σχάρα ή στο ίδιο λάδι με τα ψάρια;
      english: Is it cooked on the same grill or in the same oil as the fish?
      responses:
        - target: Μαγειρεύεται χωριστά από τα ψάρια.
          meaning: It’s cooked separately from the fish.
          suitability: unknown
        - target: Είναι η ίδια σχάρα με τα ψάρια.
          meaning: It’s the same grill as the fish.
          suitability: unsuitable
        - target: Δεν ξέρω, πάω να δω.
          meaning: I don’t know. I’ll go and see.
          suitability: unknown
    shellfish:
      dietaryRestriction: shellfish
      target: Έχω σοβαρή αλλεργία στα θαλασσινά, όπως γαρίδες, καβούρι, μύδια, καλαμάρι και χταπόδι. Έχει αυτό θαλασσινά, έστω και ίχνη;
      english: I have a severe allergy to shellfish and molluscs, such as prawns, crab, mussels, squid and octopus. Does this contain any, even
        traces?
      responses:
        - target: Δεν έχει καθόλου θαλασσινά, ούτε ίχνη.
          meaning: It contains no shellfish or molluscs at all, not even traces.
          suitability: unknown
        - target: Έχει γαρίδες, μην το φάτε.
          meaning: It contains prawns. Don’t eat it.
          suitability: unsuitable
        - target: Δεν ξέρω, θα ρωτήσω για τον ζωμό.
          meaning: I don’t know. I’ll ask about the stock.
          suitability: unknown
    shellfish-fryer:
      dietaryRestriction: shellfish
      target: Τηγανίζετε καλαμαράκια ή γαρίδες στο ίδιο λάδι;
      english: Do you fry squid or prawns in the same oil?
      responses:
        - target: Τα θαλασσινά έχουν ξεχωριστό τηγάνι και λάδι.
          meaning: The seafood has its own pan and oil.
          suitability: unknown
        - target: Τα τηγανίζουμε όλα στο ίδιο λάδι.
          meaning: We fry it all in the same oil.
          suitability: unsuitable
        - target: Δεν ξέρω τι τηγάνισαν πριν.
          meaning: I don’t know what they fried earlier.
          suitability: unknown
  Sesame and soy:
    sesame:
      dietaryRestriction: sesame
      target: Έχω σοβαρή αλλεργία στο σουσάμι. Έχει αυτό σουσάμι, ταχίνι ή σησαμέλαιο, έστω και ίχνη;
      english: I have a severe sesame allergy. Does this contain sesame, tahini or sesame oil, even traces?
      responses:
        - target: Δεν έχει σουσάμι σε καμία μορφή, ούτε ίχνη.
          meaning: It contains no sesame in any form, not even traces.
          suitability: unknown
        - target: Έχει ταχίνι, μην το φάτε.
          meaning: It contains tahini. Don’t eat it.
          suitability: unsuitable
        - target: Δεν ξέρω, θα το ελέγξω.
          meaning: I don’t know. I’ll check.
          suitability: unknown
    sesame-bread:
      dietaryRestriction: sesame
      target: Το ψωμί έχει σουσάμι ή ακουμπάει σε ψωμιά με σουσάμι;
      english: Does the bread have sesame, or touch bread that does?
      responses:
        - target: Δεν έχει σουσάμι και φυλάγεται χωριστά.
          meaning: It has no sesame and is kept separately.
          suitability: unknown
        - target: Είναι μαζί με τα σουσαμένια.
          meaning: It’s kept with the sesame loaves.
          suitability: unsuitable
        - target: Έρχεται από τον φούρνο, δεν ξέρω.
          meaning: It comes from the bakery. I don’t know.
          suitability: unknown
    soy:
      dietaryRestriction: soy
      target: Έχω αλλεργία στη σόγια. Περιέχει αυτό σόγια ή σάλτσα σόγιας, έστω και ίχνη;
      english: I’m allergic to soya. Does this contain soya or soy sauce, even traces?
      responses:
        - target: Δεν περιέχει καθόλου σόγια, ούτε ίχνη.
          meaning: It contains no soya at all, not even traces.
          suitability: unknown
        - target: Η μαρινάδα έχει σόγια.
          meaning: The marinade contains soya.
          suitability: unsuitable
        - target: Δεν ξέρω, θα διαβάσω τη συσκευασία.
          meaning: I don’t know. I’ll read the packet.
          suitability: unknown
    soy-hidden:
      dietaryRestriction: soy
      target: Μήπως έχει σογιέλαιο, πρωτεΐνη ή λεκιθίνη σόγιας;
      english: Might it contain soya oil, soya protein or soya lecithin?
      responses:
        - target: Το έλεγξα, δεν έχει τίποτα από σόγια.
          meaning: I’ve checked. It has nothing from soya.
          suitability: unknown
        - target: Γράφει ότι έχει πρωτεΐνη σόγιας.
          meaning: It says it contains soya protein.
          suitability: unsuitable
        - target: Δεν έχουμε τη συσκευασία, δεν ξέρω.
          meaning: We don’t have the packet. I don’t know.
          suitability: unknown
  Vegetarian and vegan:
    vegetarian:
      dietaryRestriction: vegetarian
      target: Είμαι χορτοφάγος. Δεν τρώω κρέας, κοτόπουλο, ψάρι ή θαλασσινά. Μπορώ να φάω αυτό;
      english: I’m vegetarian. I don’t eat meat, chicken, fish or seafood. Can I eat this?
      responses:
        - target: Μπορείτε, είναι χορτοφαγικό.
          meaning: You can. It’s vegetarian.
          suitability: unknown
        - target: Δεν κάνει, έχει κρέας.
          meaning: It won’t do. It contains meat.
          suitability: unsuitable
        - target: Δεν ξέρω, θα ρωτήσω τι έχει μέσα.
          meaning: I don’t know. I’ll ask what’s in it.
          suitability: unknown
    vegetarian-stuffed:
      dietaryRestriction: vegetarian
      target: Τα γεμιστά έχουν κιμά ή ζωμό κρέατος;
      english: Do the stuffed vegetables contain mince or meat stock?
      responses:
        - target: Έχουν μόνο ρύζι και μυρωδικά.
          meaning: They have only rice and herbs.
          suitability: unknown
        - target: Είναι με κιμά.
          meaning: They’re made with mince.
          suitability: unsuitable
        - target: Δεν ξέρω αν βάζει κύβο, θα ρωτήσω.
          meaning: I don’t know if the cook adds a stock cube. I’ll ask.
          suitability: unknown
    vegan:
      dietaryRestriction: vegan
      target: Είμαι βίγκαν. Δεν τρώω κρέας, ψάρι, θαλασσινά, γαλακτοκομικά, αυγά ή μέλι. Είναι αυτό εντελώς φυτικό;
      english: I’m vegan. I don’t eat meat, fish, seafood, dairy, eggs or honey. Is this entirely plant-based?
      responses:
        - target: Είναι εντελώς φυτικό.
          meaning: It’s entirely plant-based.
          suitability: unknown
        - target: Δεν είναι φυτικό, έχει γιαούρτι.
          meaning: It isn’t plant-based. It contains yoghurt.
          suitability: unsuitable
        - target: Δεν ξέρω, θα ρωτήσω στην κουζίνα.
          meaning: I don’t know. I’ll ask in the kitchen.
          suitability: unknown
    vegan-fasting:
      dietaryRestriction: vegan
      target: Αυτό το νηστίσιμο έχει μέλι, ταραμά ή θαλασσινά;
      english: Does this fasting dish contain honey, roe or seafood?
      responses:
        - target: Έχει μόνο λαχανικά και λάδι.
          meaning: It has only vegetables and oil.
          suitability: unknown
        - target: Έχει ταραμά, δηλαδή αυγά ψαριού.
          meaning: It contains tarama, which is fish roe.
          suitability: unsuitable
        - target: Για το μέλι δεν ξέρω.
          meaning: I don’t know about the honey.
          suitability: unknown
  Halal and kosher:
    halal:
      dietaryRestriction: halal
      target: Τρώω μόνο χαλάλ, χωρίς χοιρινό και αλκοόλ. Είναι αυτό χαλάλ;
      english: I only eat halal, with no pork or alcohol. Is this halal?
      responses:
        - target: Είναι χαλάλ, με πιστοποίηση.
          meaning: It’s certified halal.
          suitability: unknown
        - target: Το κρέας μας δεν είναι χαλάλ.
          meaning: Our meat isn’t halal.
          suitability: unsuitable
        - target: Δεν ξέρω, θα ρωτήσω τον υπεύθυνο.
          meaning: I don’t know. I’ll ask the manager.
          suitability: unknown
    halal-wine:
      dietaryRestriction: halal
      target: Έχει μαγειρευτεί με κρασί ή μαζί με χοιρινό;
      english: Has it been cooked with wine or alongside pork?
      responses:
        - target: Δεν έχει κρασί ούτε επαφή με χοιρινό.
          meaning: It has no wine and no contact with pork.
          suitability: unknown
        - target: Το σβήνουμε με κρασί.
          meaning: We add wine to the pan.
          suitability: unsuitable
        - target: Δεν ξέρω πώς το μαγείρεψαν.
          meaning: I don’t know how they cooked it.
          suitability: unknown
    kosher:
      dietaryRestriction: kosher
      target: Τρώω μόνο κοσέρ. Έχει αυτό πιστοποίηση κοσέρ;
      english: I only eat kosher. Is this certified kosher?
      responses:
        - target: Έχει πιστοποίηση κοσέρ, δείτε τη σφραγίδα.
          meaning: It’s certified kosher. Look at the seal.
          suitability: unknown
        - target: Δεν είναι κοσέρ.
          meaning: It isn’t kosher.
          suitability: unsuitable
        - target: Δεν ξέρω, να δούμε τη συσκευασία.
          meaning: I don’t know. Let’s look at the packet.
          suitability: unknown
    kosher-sealed:
      dietaryRestriction: kosher
      target: Έχετε κάτι κοσέρ σε σφραγισμένη συσκευασία;
      english: Do you have anything kosher in sealed packaging?
      responses:
        - target: Αυτό είναι κοσέρ και σφραγισμένο.
          meaning: This is kosher and sealed.
          suitability: unknown
        - target: Δεν έχουμε τίποτα κοσέρ.
          meaning: We have nothing kosher.
          suitability: unsuitable
        - target: Δεν ξέρω το σήμα, κοιτάξτε εσείς.
          meaning: I don’t know the symbol. Have a look yourself.
          suitability: unknown
