healthTitle:
  target: Ιατρικές πληροφορίες
  english: Medical information
addressTitle:
  target: Διεύθυνση
  english: Address
precaution:
  target: Παρακαλώ, χρησιμοποιήστε καθαρά τηγάνια, επιφάνειες κοπής και σκεύη.
  english: Please use clean pans, boards and utensils.
groups:
  allergy:
    title:
      target: Σοβαρή τροφική αλλεργία
      english: Severe food allergy
    statements:
      self:
        target: 'Έχω σοβαρή αλλεργία. Δεν πρέπει να καταναλώσω τίποτα που περιέχει τα εξής:'
        english: 'I have a severe allergy. I must not have anything containing:'
      son:
        target: 'Ο γιος μου έχει σοβαρή αλλεργία. Δεν πρέπει να καταναλώσει τίποτα που περιέχει τα εξής:'
        english: 'My son has a severe allergy. He must not have anything containing:'
      daughter:
        target: 'Η κόρη μου έχει σοβαρή αλλεργία. Δεν πρέπει να καταναλώσει τίποτα που περιέχει τα εξής:'
        english: 'My daughter has a severe allergy. She must not have anything containing:'
      malePartner:
        target: 'Ο σύντροφός μου έχει σοβαρή αλλεργία. Δεν πρέπει να καταναλώσει τίποτα που περιέχει τα εξής:'
        english: 'My partner has a severe allergy. He must not have anything containing:'
      femalePartner:
        target: 'Η σύντροφός μου έχει σοβαρή αλλεργία. Δεν πρέπει να καταναλώσει τίποτα που περιέχει τα εξής:'
        english: 'My partner has a severe allergy. She must not have anything containing:'
  coeliac:
    title:
      target: Κοιλιοκάκη
      english: Coeliac disease
    statements:
      self:
        target: 'Έχω κοιλιοκάκη. Δεν πρέπει να καταναλώσω τίποτα που περιέχει τα εξής:'
        english: 'I have coeliac disease. I must not have anything containing:'
      son:
        target: 'Ο γιος μου έχει κοιλιοκάκη. Δεν πρέπει να καταναλώσει τίποτα που περιέχει τα εξής:'
        english: 'My son has coeliac disease. He must not have anything containing:'
      daughter:
        target: 'Η κόρη μου έχει κοιλιοκάκη. Δεν πρέπει να καταναλώσει τίποτα που περιέχει τα εξής:'
        english: 'My daughter has coeliac disease. She must not have anything containing:'
      malePartner:
        target: 'Ο σύντροφός μου έχει κοιλιοκάκη. Δεν πρέπει να καταναλώσει τίποτα που περιέχει τα εξής:'
        english: 'My partner has coeliac disease. He must not have anything containing:'
      femalePartner:
        target: 'Η σύντροφός μου έχει κοιλιοκάκη. Δεν πρέπει να καταναλώσει τίποτα που περιέχει τα εξής:'
        english: 'My partner has coeliac disease. She must not have anything containing:'
  intolerance:
    title:
      target: Τροφική δυσανεξία
      english: Food intolerance
    statements:
      self:
        target: 'Έχω δυσανεξία. Με αρρωσταίνουν τα εξής:'
        english: 'I have an intolerance. These make me ill:'
      son:
        target: 'Ο γιος μου έχει δυσανεξία. Αρρωσταίνει με τα εξής:'
        english: 'My son has an intolerance. These make him ill:'
      daughter:
        target: 'Η κόρη μου έχει δυσανεξία. Αρρωσταίνει με τα εξής:'
        english: 'My daughter has an intolerance. These make her ill:'
      malePartner:
        target: 'Ο σύντροφός μου έχει δυσανεξία. Αρρωσταίνει με τα εξής:'
        english: 'My partner has an intolerance. These make him ill:'
      femalePartner:
        target: 'Η σύντροφός μου έχει δυσανεξία. Αρρωσταίνει με τα εξής:'
        english: 'My partner has an intolerance. These make her ill:'
  diet:
    title:
      target: Διατροφή
      english: Diet
    statements:
      self:
        target: 'Από επιλογή ή πεποίθηση, δεν τρώω και δεν πίνω τα εξής:'
        english: 'By choice or belief, I do not eat or drink:'
      son:
        target: 'Ο γιος μου δεν τρώει και δεν πίνει, από επιλογή ή πεποίθηση, τα εξής:'
        english: 'My son does not, by choice or belief, eat or drink:'
      daughter:
        target: 'Η κόρη μου δεν τρώει και δεν πίνει, από επιλογή ή πεποίθηση, τα εξής:'
        english: 'My daughter does not, by choice or belief, eat or drink:'
      malePartner:
        target: 'Ο σύντροφός μου δεν τρώει και δεν πίνει, από επιλογή ή πεποίθηση, τα εξής:'
        english: 'My partner does not, by choice or belief, eat or drink:'
      femalePartner:
        target: 'Η σύντροφός μου δεν τρώει και δεν πίνει, από επιλογή ή πεποίθηση, τα εξής:'
        english: 'My partner does not, by choice or belief, eat or drink:'
  condition:
    title:
      target: Κατάσταση υγείας
      english: Medical conditions
    statements:
      self:
        target: 'Για την υγεία μου ισχύουν τα εξής:'
        english: 'The following apply to my health:'
      son:
        target: 'Για την υγεία του γιου μου ισχύουν τα εξής:'
        english: 'The following apply to my son’s health:'
      daughter:
        target: 'Για την υγεία της κόρης μου ισχύουν τα εξής:'
        english: 'The following apply to my daughter’s health:'
      malePartner:
        target: 'Για την υγεία του συντρόφου μου ισχύουν τα εξής:'
        english: 'The following apply to my partner’s health:'
      femalePartner:
        target: 'Για την υγεία της συντρόφου μου ισχύουν τα εξής:'
        english: 'The following apply to my partner’s health:'
  medicine:
    title:
      target: Φάρμακα
      english: Medicines
    statements:
      self:
        target: 'Παίρνω τα εξής:'
        english: 'I take:'
      son:
        target: 'Ο γιος μου παίρνει τα εξής:'
        english: 'My son takes:'
      daughter:
        target: 'Η κόρη μου παίρνει τα εξής:'
        english: 'My daughter takes:'
      malePartner:
        target: 'Ο σύντροφός μου παίρνει τα εξής:'
        english: 'My partner takes:'
      femalePartner:
        target: 'Η σύντροφός μου παίρνει τα εξής:'
        english: 'My partner takes:'
  medicineAllergy:
    title:
      target: Αλλεργία σε φάρμακα
      english: Allergy to medicines
    statements:
      self:
        target: 'Έχω αλλεργία στα παρακάτω και δεν πρέπει να μου χορηγηθούν:'
        english: 'I am allergic to these and must not be given them:'
      son:
        target: 'Ο γιος μου έχει αλλεργία στα παρακάτω και δεν πρέπει να του χορηγηθούν:'
        english: 'My son is allergic to these and must not be given them:'
      daughter:
        target: 'Η κόρη μου έχει αλλεργία στα παρακάτω και δεν πρέπει να της χορηγηθούν:'
        english: 'My daughter is allergic to these and must not be given them:'
      malePartner:
        target: 'Ο σύντροφός μου έχει αλλεργία στα παρακάτω και δεν πρέπει να του χορηγηθούν:'
        english: 'My partner is allergic to these and must not be given them:'
      femalePartner:
        target: 'Η σύντροφός μου έχει αλλεργία στα παρακάτω και δεν πρέπει να της χορηγηθούν:'
        english: 'My partner is allergic to these and must not be given them:'
  access:
    title:
      target: Ανάγκες προσβασιμότητας
      english: Access needs
    statements:
      self:
        target: 'Έχω τις εξής ανάγκες προσβασιμότητας:'
        english: 'I have these access needs:'
      son:
        target: 'Ο γιος μου έχει τις εξής ανάγκες προσβασιμότητας:'
        english: 'My son has these access needs:'
      daughter:
        target: 'Η κόρη μου έχει τις εξής ανάγκες προσβασιμότητας:'
        english: 'My daughter has these access needs:'
      malePartner:
        target: 'Ο σύντροφός μου έχει τις εξής ανάγκες προσβασιμότητας:'
        english: 'My partner has these access needs:'
      femalePartner:
        target: 'Η σύντροφός μου έχει τις εξής ανάγκες προσβασιμότητας:'
        english: 'My partner has these access needs:'
questions:
  allergy:
    target: Περιέχει αυτό το πιάτο κάτι από όσα γράφει η κάρτα, έστω και ίχνη;
    english: Does this dish contain anything on this card, even traces?
    responses:
      - target: Δεν περιέχει τίποτα από αυτά, ούτε ίχνη.
        english: It contains none of them, not even traces.
        suitability: suitable
      - target: Περιέχει ή μπορεί να περιέχει τουλάχιστον ένα από αυτά.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Δεν ξέρω. Θα ρωτήσω.
        english: I don’t know. I’ll ask.
        suitability: unknown
  diet:
    target: Περιέχει αυτό το πιάτο κάτι από όσα γράφει η κάρτα;
    english: Does this dish contain anything on this card?
    responses:
      - target: Δεν περιέχει τίποτα από αυτά.
        english: It contains none of them.
        suitability: suitable
      - target: Περιέχει ή μπορεί να περιέχει τουλάχιστον ένα από αυτά.
        english: It contains at least one of them, or may do.
        suitability: unsuitable
      - target: Δεν ξέρω. Θα ρωτήσω.
        english: I don’t know. I’ll ask.
        suitability: unknown
  health:
    target: Παρακαλώ, λάβετε υπόψη όλα αυτά πριν δώσετε οποιοδήποτε φάρμακο ή θεραπεία.
    english: Please take all of this into account before giving any medicine or treatment.
    responses:
      - target: Τα διάβασα και θα τα λάβω υπόψη.
        english: I’ve read it and will take it into account.
      - target: Πρέπει να ρωτήσω γιατρό.
        english: I need to ask a doctor.
      - target: Χρειάζομαι περισσότερες πληροφορίες.
        english: I need more information.
  access:
    target: Μπορείτε να βοηθήσετε;
    english: Can you help?
    responses:
      - target: Ναι, βεβαίως.
        english: Yes, of course.
      - target: Περιμένετε, θα φωνάξω κάποιον.
        english: Wait, I’ll call someone.
      - target: Δυστυχώς δεν μπορούμε να βοηθήσουμε εδώ.
        english: Unfortunately we can’t help here.
  address:
    target: Παρακαλώ, πηγαίνετέ με σε αυτή τη διεύθυνση.
    english: Please take me to this address.
    responses:
      - target: Εντάξει, πάμε.
        english: All right, let’s go.
      - target: Δείξτε μου στον χάρτη.
        english: Show me on the map.
      - target: Δυστυχώς δεν μπορώ να πάω εκεί.
        english: Unfortunately I can’t go there.
items:
  gluten:
    target: γλουτένη
    english: gluten
    detail:
      target: 'Σιτάρι, κριθάρι, σίκαλη και βρώμη: ψωμί, αλεύρι, φύλλο, παξιμάδι, σιμιγδάλι, κριθαράκι, τραχανάς, μπεσαμέλ, μπίρα.'
      english: 'Wheat, barley, rye and oats: bread, flour, filo, rusk, semolina, orzo, trahana, béchamel, beer.'
  wheat:
    target: σιτάρι
    english: wheat
    detail:
      target: Επίσης αλεύρι, ψωμί, φύλλο, ζυμαρικά, σιμιγδάλι, πλιγούρι, τραχανάς.
      english: Also flour, bread, filo, pasta, semolina, bulgur, trahana.
  buckwheat:
    target: φαγόπυρο
    english: buckwheat
    detail:
      target: Επίσης αλεύρι από φαγόπυρο.
      english: Also buckwheat flour.
  peanuts:
    target: αράπικα φιστίκια
    english: peanuts
    detail:
      target: Αραχίδες, φιστικοβούτυρο, φιστικέλαιο.
      english: Groundnuts, peanut butter, peanut oil.
  tree_nuts:
    target: ξηροί καρποί
    english: tree nuts
    detail:
      target: Καρύδια, αμύγδαλα, φουντούκια, φιστίκια Αιγίνης, κάσιους, πεκάν, μακαντέμια, καρύδια Βραζιλίας. Συχνά σε γλυκά, πέστο και σκορδαλιά.
      english: Walnuts, almonds, hazelnuts, pistachios, cashews, pecans, macadamias, Brazil nuts. Often in sweets, pesto and garlic dip.
  walnut:
    target: καρύδια
    english: walnuts
    detail:
      target: Συχνά σε μπακλαβά, κανταΐφι, σκορδαλιά και μελιτζανοσαλάτα.
      english: Often in baklava, kataifi, garlic dip and aubergine dip.
  cashew:
    target: κάσιους
    english: cashews
    detail:
      target: Συχνά σε πέστο και φυτικά τυριά.
      english: Often in pesto and plant-based cheeses.
  milk:
    target: γάλα και γαλακτοκομικά
    english: milk and dairy products
    detail:
      target: 'Αγελαδινό, πρόβειο και κατσικίσιο: φέτα, κάθε τυρί, γιαούρτι, τζατζίκι, βούτυρο, κρέμα γάλακτος, μπεσαμέλ, τραχανάς.'
      english: 'Cow’s, sheep’s and goat’s: feta, all cheese, yoghurt, tzatziki, butter, cream, béchamel, trahana.'
  egg:
    target: αυγά
    english: eggs
    detail:
      target: Επίσης αυγολέμονο, μαγιονέζα, χυλοπίτες. Συχνά σε μπεσαμέλ, πίτες και κεφτέδες.
      english: Also egg-lemon sauce, mayonnaise, egg noodles. Often in béchamel, pies and meatballs.
  fish:
    target: ψάρι
    english: fish
    detail:
      target: Επίσης αντζούγιες, ταραμάς, αυγοτάραχο, ζωμός ψαριού.
      english: Also anchovies, fish roe, bottarga, fish stock.
  shellfish:
    target: θαλασσινά, δηλαδή καρκινοειδή και μαλάκια
    english: shellfish, meaning crustaceans and molluscs
    detail:
      target: Γαρίδες, καβούρι, αστακός, καραβίδες, μύδια, στρείδια, καλαμάρι, χταπόδι, σουπιά, σαλιγκάρια. Επίσης ο ζωμός τους ή το λάδι όπου
        τηγανίστηκαν.
      english: Prawns, crab, lobster, langoustines, mussels, oysters, squid, octopus, cuttlefish, snails. Also their stock or the oil they were
        fried in.
  crustaceans:
    target: καρκινοειδή
    english: crustaceans
    detail:
      target: Γαρίδες, καβούρι, αστακός, καραβίδες και ο ζωμός τους.
      english: Prawns, crab, lobster, langoustines and their stock.
  prawn:
    target: γαρίδες
    english: prawns
    detail:
      target: Επίσης ο ζωμός τους ή το λάδι όπου τηγανίστηκαν.
      english: Also their stock or the oil they were fried in.
  crab:
    target: καβούρι
    english: crab
    detail:
      target: Επίσης καβουροσαλάτα ή ζωμός από καβούρι.
      english: Also crab salad or crab stock.
  molluscs:
    target: μαλάκια
    english: molluscs
    detail:
      target: Μύδια, στρείδια, κυδώνια θάλασσας, χτένια, καλαμάρι, χταπόδι, σουπιά, σαλιγκάρια.
      english: Mussels, oysters, clams, scallops, squid, octopus, cuttlefish, snails.
  soy:
    target: σόγια
    english: soya
    detail:
      target: Επίσης σάλτσα σόγιας, σογιέλαιο, λεκιθίνη και πρωτεΐνη σόγιας.
      english: Also soy sauce, soya oil, soya lecithin and soya protein.
  sesame:
    target: σουσάμι
    english: sesame
    detail:
      target: Επίσης ταχίνι, σησαμέλαιο, χαλβάς, παστέλι, κουλούρια και ψωμί με σουσάμι.
      english: Also tahini, sesame oil, halva, sesame bars, bread rings and bread with sesame.
  celery:
    target: σέλινο
    english: celery
    detail:
      target: Επίσης σέλερι, σελινόριζα. Συχνά σε σούπες, ζωμούς και κύβους.
      english: Also stick celery, celeriac. Often in soups, stocks and stock cubes.
  mustard:
    target: μουστάρδα
    english: mustard
    detail:
      target: Επίσης σινάπι. Συχνά σε μαρινάδες, σάλτσες και λαδολέμονο.
      english: Also mustard seed. Often in marinades, sauces and oil and lemon dressing.
  sulphites:
    target: θειώδη
    english: sulphites
    detail:
      target: Συχνά σε κρασί, ξίδι και αποξηραμένα φρούτα.
      english: Often in wine, vinegar and dried fruit.
  lupin:
    target: λούπινο
    english: lupin
    detail:
      target: Επίσης αλεύρι από λούπινο.
      english: Also lupin flour.
  lactose:
    target: λακτόζη
    english: lactose
    detail:
      target: Γάλα, κρέμα γάλακτος, γιαούρτι, φρέσκα τυριά, μπεσαμέλ, παγωτό.
      english: Milk, cream, yoghurt, fresh cheeses, béchamel, ice cream.
  vegetarian:
    target: κρέας, ψάρι και θαλασσινά
    english: meat, fish and seafood
    detail:
      target: 'Χορτοφαγική διατροφή: ούτε κοτόπουλο, κιμάς, αλλαντικά, ζωμός κρέατος, ταραμάς ή ζελατίνη.'
      english: 'Vegetarian diet: no chicken, mince, cold meats, meat stock, fish roe or gelatine either.'
  vegan:
    target: κρέας, ψάρι, θαλασσινά, γαλακτοκομικά, αυγά και μέλι
    english: meat, fish, seafood, dairy, eggs and honey
    detail:
      target: 'Διατροφή βίγκαν: τίποτα ζωικό, ούτε φέτα, γιαούρτι, βούτυρο, ζωμός κρέατος ή ταραμάς.'
      english: 'Vegan diet: nothing from animals, including feta, yoghurt, butter, meat stock or fish roe.'
  halal:
    target: χοιρινό, αλκοόλ και κρέας που δεν είναι χαλάλ
    english: pork, alcohol and meat that is not halal
    detail:
      target: 'Διατροφή χαλάλ: ούτε λαρδί, ζελατίνη ή κρασί στο μαγείρεμα.'
      english: 'Halal diet: no lard, gelatine or wine in cooking either.'
  kosher:
    target: χοιρινό, θαλασσινά, κρέας που δεν είναι κοσέρ και κρέας μαζί με γαλακτοκομικά
    english: pork, shellfish, meat that is not kosher, and meat together with dairy
    detail:
      target: 'Διατροφή κοσέρ: ούτε καλαμάρι, χταπόδι, κουνέλι ή λαρδί.'
      english: 'Kosher diet: no squid, octopus, rabbit or lard either.'
  pork:
    target: χοιρινό
    english: pork
    detail:
      target: Επίσης ζαμπόν, μπέικον, λουκάνικο, λαρδί, χοιρινός γύρος, ανάμεικτος κιμάς.
      english: Also ham, bacon, sausage, lard, pork gyros, mixed mince.
  alcohol:
    target: αλκοόλ
    english: alcohol
    detail:
      target: Επίσης κρασί, ούζο ή κονιάκ σε φαγητά και γλυκά.
      english: Also wine, ouzo or brandy in dishes and sweets.
  wheelchair:
    target: χρήση αναπηρικού αμαξιδίου
    english: wheelchair use
    detail:
      target: Χρειάζεται πρόσβαση χωρίς σκαλιά.
      english: Step-free access is needed.
  limited_walking:
    target: δυσκολία στο περπάτημα
    english: difficulty walking
    detail:
      target: Βοηθούν ένα κάθισμα, το ασανσέρ και οι μικρές αποστάσεις.
      english: A seat, the lift and short distances help.
  blind:
    target: τύφλωση
    english: blindness
    detail:
      target: Χρειάζονται προφορικές οδηγίες και καθοδήγηση.
      english: Spoken directions and guiding are needed.
  low_vision:
    target: χαμηλή όραση
    english: low vision
    detail:
      target: Βοηθούν τα μεγάλα γράμματα και οι προφορικές οδηγίες.
      english: Large print and spoken directions help.
  deaf:
    target: κώφωση
    english: deafness
    detail:
      target: Παρακαλώ, επικοινωνήστε γραπτά.
      english: Please communicate in writing.
  hard_of_hearing:
    target: βαρηκοΐα
    english: hearing loss
    detail:
      target: Παρακαλώ, μιλάτε καθαρά, πρόσωπο με πρόσωπο, ή γράψτε το.
      english: Please speak clearly, face to face, or write it down.
  assistance_dog:
    target: σκύλος βοήθειας
    english: assistance dog
    detail:
      target: Ο σκύλος εργάζεται και πρέπει να μένει με το άτομο που συνοδεύει.
      english: The dog is working and must stay with the person it accompanies.
