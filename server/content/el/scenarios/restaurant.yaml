note: >-
  Greet the staff with “Kalispéra” in the evening; locals seldom dine before nine. Starters go in
  the middle for everyone, and dishes arrive as they are ready. The bill comes only when you ask,
  often after a free dessert, and rounding up is a normal tip.
sections:
  Arriving:
    table-two:
      target: Καλησπέρα, ένα τραπέζι για δύο.
      english: Good evening, a table for two.
      responses:
        - target: Περάστε. Μέσα ή έξω;
          meaning: Come in. Inside or outside?
        - target: Σε κανένα εικοσάλεπτο.
          meaning: In about twenty minutes.
    booked:
      speakerRole: staff
      target: Έχετε κάνει κράτηση;
      english: Have you booked?
      responses:
        - target: Ναι, για τις εννιά.
          meaning: Yes, for nine.
        - target: Όχι, υπάρχει κάτι ελεύθερο;
          meaning: No, is anything free?
    how-many:
      speakerRole: staff
      target: Πόσα άτομα είστε;
      english: How many of you are there?
      responses:
        - target: Είμαστε τέσσερις.
          meaning: There are four of us.
        - target: Ένα άτομο.
          meaning: One person.
    book:
      target: Θέλω να κλείσω τραπέζι για αύριο βράδυ.
      english: I’d like to book a table for tomorrow evening.
      responses:
        - target: Τι ώρα και σε τι όνομα;
          meaning: What time, and in what name?
        - target: Αύριο είμαστε γεμάτοι.
          meaning: We’re full tomorrow.
    kitchen-open:
      target: Είναι ανοιχτή η κουζίνα;
      english: Is the kitchen open?
      responses:
        - target: Ναι, μέχρι τα μεσάνυχτα.
          meaning: Yes, until midnight.
        - target: Ανοίγει σε μισή ώρα.
          meaning: It opens in half an hour.
    high-chair:
      target: Έχετε καρεκλάκι για το μωρό;
      english: Do you have a high chair for the baby?
      responses:
        - target: Ναι, σας φέρνω ένα.
          meaning: Yes, I’ll bring you one.
        - target: Όχι, αλλά χωράει το καρότσι.
          meaning: No, but there’s room for the pushchair.
    english-menu:
      target: Υπάρχει κατάλογος στα αγγλικά;
      english: Is there a menu in English?
      responses:
        - target: Γυρίστε σελίδα, είναι από πίσω.
          meaning: Turn the page, it’s on the back.
        - target: Όχι, θα σας τα εξηγήσω εγώ.
          meaning: No, I’ll explain it all to you.
  Ordering:
    ready:
      speakerRole: staff
      target: Είστε έτοιμοι να παραγγείλετε;
      english: Are you ready to order?
      responses:
        - target: Ναι, αποφασίσαμε.
          meaning: Yes, we’ve decided.
        - target: Θέλουμε λίγο χρόνο ακόμα.
          meaning: We need a little more time.
    recommend:
      target: Τι μας προτείνετε;
      english: What do you recommend?
      responses:
        - target: Το αρνάκι στον φούρνο.
          meaning: The oven-roast lamb.
        - target: Προτιμάτε κρέας ή ψάρι;
          meaning: Do you prefer meat or fish?
    daily:
      target: Ποιο είναι το πιάτο ημέρας;
      english: What’s the dish of the day?
      responses:
        - target: Μοσχάρι κοκκινιστό με ρύζι.
          meaning: Beef in tomato sauce with rice.
        - target: Είχαμε γεμιστά, αλλά τελείωσαν.
          meaning: We had stuffed vegetables, but they’ve gone.
    ingredients:
      target: Τι έχει μέσα αυτό το πιάτο;
      english: What’s in this dish?
      responses:
        - target: Μελιτζάνα, κιμά και τυρί.
          meaning: Aubergine, mince and cheese.
        - target: Να ρωτήσω τον μάγειρα.
          meaning: Let me ask the cook.
    salad:
      target: Μια χωριάτικη για αρχή.
      english: A Greek salad to start.
      responses:
        - target: Με κρεμμύδι;
          meaning: With onion?
        - target: Να φέρω και ένα τζατζίκι;
          meaning: Shall I bring a tzatziki too?
    moussaka:
      target: Για μένα έναν μουσακά.
      english: A moussaka for me.
      responses:
        - target: Μόλις βγήκε από τον φούρνο.
          meaning: It’s just out of the oven.
        - target: Τελείωσε. Έχουμε παστίτσιο.
          meaning: It’s finished. We have baked pasta with mince.
    gyros:
      target: Δύο πίτες γύρο, παρακαλώ.
      english: Two gyros wraps, please.
      responses:
        - target: Χοιρινό ή κοτόπουλο;
          meaning: Pork or chicken?
        - target: Απ’ όλα;
          meaning: With everything in?
    no-onion:
      target: Το δικό μου χωρίς κρεμμύδι.
      english: Mine without onion.
      responses:
        - target: Εντάξει, το σημείωσα.
          meaning: All right, I’ve noted it.
        - target: Είναι μέσα στη σάλτσα, δεν βγαίνει.
          meaning: It’s in the sauce and can’t be left out.
    portion:
      target: Είναι μεγάλες οι μερίδες;
      english: Are the portions large?
      responses:
        - target: Αρκετά, μία φτάνει για δύο.
          meaning: Fairly. One is enough for two.
        - target: Κανονικές, πάρτε και ένα ορεκτικό.
          meaning: Average. Get a starter as well.
    side:
      target: Με τι συνοδεύεται;
      english: What does it come with?
      responses:
        - target: Με πατάτες ή ρύζι.
          meaning: With potatoes or rice.
        - target: Έρχεται σκέτο.
          meaning: It comes on its own.
    steak:
      speakerRole: staff
      target: Πώς το θέλετε ψημένο;
      english: How would you like it cooked?
      responses:
        - target: Μέτρια ψημένο.
          meaning: Medium.
        - target: Καλοψημένο, παρακαλώ.
          meaning: Well done, please.
    spicy:
      target: Είναι καυτερό;
      english: Is it spicy?
      responses:
        - target: Καίει λιγάκι.
          meaning: It’s a little hot.
        - target: Όχι, καθόλου.
          meaning: No, not at all.
    child:
      target: Κάνετε κάτι απλό για παιδιά;
      english: Do you do something simple for children?
      responses:
        - target: Μακαρόνια ή μπιφτέκι με πατάτες.
          meaning: Pasta, or a beef patty with chips.
        - target: Μπορούμε να βάλουμε μισή μερίδα.
          meaning: We can serve a half portion.
    meat-free:
      dietaryRestriction: vegetarian
      target: Αυτό είναι χωρίς κρέας και ψάρι;
      english: Is this free of meat and fish?
      responses:
        - target: Είναι μόνο με λαχανικά.
          meaning: It’s made with vegetables only.
          suitability: unknown
        - target: Έχει κιμά μέσα.
          meaning: It has mince in it.
          suitability: unsuitable
        - target: Δεν ξέρω για τον ζωμό, θα ρωτήσω.
          meaning: I don’t know about the stock. I’ll ask.
          suitability: unknown
    drinks:
      speakerRole: staff
      target: Από ποτό τι να φέρω;
      english: What shall I bring to drink?
      responses:
        - target: Ένα μεγάλο νερό και δύο μπίρες.
          meaning: A large water and two beers.
        - target: Τη λίστα με τα κρασιά.
          meaning: The wine list.
    wine:
      target: Ποιο κρασί ταιριάζει με αυτό;
      english: Which wine goes with this?
      responses:
        - target: Ένα ξηρό λευκό.
          meaning: A dry white.
        - target: Ένα ελαφρύ κόκκινο από τη Νεμέα.
          meaning: A light red from Nemea.
    sparkling:
      target: Ένα μπουκάλι ανθρακούχο νερό.
      english: A bottle of sparkling water.
      responses:
        - target: Μικρό ή μεγάλο;
          meaning: Small or large?
        - target: Έχουμε μόνο σόδα.
          meaning: We only have soda water.
  During the meal:
    together:
      target: Μπορούν να έρθουν όλα μαζί;
      english: Can everything come at the same time?
      responses:
        - target: Θα το πω στην κουζίνα.
          meaning: I’ll tell the kitchen.
        - target: Τα ψητά θα αργήσουν λίγο.
          meaning: The grilled dishes will take a bit longer.
    fork:
      target: Μας λείπει ένα πιρούνι.
      english: We’re a fork short.
      responses:
        - target: Συγγνώμη, το φέρνω.
          meaning: Sorry, I’ll bring one.
        - target: Είναι στο καλάθι με το ψωμί.
          meaning: It’s in the bread basket.
    oil:
      target: Λίγο λάδι και ξίδι, παρακαλώ.
      english: Some oil and vinegar, please.
      responses:
        - target: Αμέσως. Και αλατοπίπερο;
          meaning: Right away. Salt and pepper too?
        - target: Ορίστε, το λάδι είναι δικό μας.
          meaning: Here you are. The oil is our own.
    all-well:
      speakerRole: staff
      target: Όλα καλά; Σας άρεσε;
      english: Everything all right? Did you like it?
      responses:
        - target: Ήταν όλα πεντανόστιμα.
          meaning: It was all delicious.
        - target: Καλό, αλλά λίγο αλμυρό.
          meaning: Good, but a bit salty.
    dessert:
      target: Έχετε κάτι για επιδόρπιο;
      english: Do you have anything for dessert?
      responses:
        - target: Θα σας φέρω κάτι, κερασμένο.
          meaning: I’ll bring you something on the house.
        - target: Χαλβά και φρούτα εποχής.
          meaning: Halva and seasonal fruit.
    leftovers:
      target: Μας βάζετε σε πακέτο αυτά που έμειναν;
      english: Could you pack up what’s left?
      responses:
        - target: Φυσικά, και το ψωμί;
          meaning: Of course. The bread too?
        - target: Σας φέρνω ένα κουτί.
          meaning: I’ll bring you a box.
  Problems:
    wrong-dish:
      target: Δεν το παραγγείλαμε αυτό.
      english: We didn’t order this.
      responses:
        - target: Λάθος μου, είναι για δίπλα.
          meaning: My mistake, it’s for the next table.
        - target: Είναι κέρασμα από το μαγαζί.
          meaning: It’s on the house.
    cold:
      target: Το φαγητό είναι κρύο, μου το ζεσταίνετε;
      english: The food is cold. Could you heat it?
      responses:
        - target: Βεβαίως, δύο λεπτά.
          meaning: Certainly, two minutes.
        - target: Έτσι σερβίρεται, αλλά το ζεσταίνω.
          meaning: It’s served that way, but I’ll heat it.
    undercooked:
      target: Το κοτόπουλο δεν έχει ψηθεί καλά.
      english: The chicken isn’t cooked through.
      responses:
        - target: Συγγνώμη, σας το αλλάζω.
          meaning: Sorry, I’ll replace it.
        - target: Θέλετε κάτι άλλο στη θέση του;
          meaning: Would you like something else instead?
    delay:
      target: Θα αργήσει πολύ το φαγητό;
      english: Will the food be much longer?
      responses:
        - target: Βγαίνει σε πέντε λεπτά.
          meaning: It’ll be out in five minutes.
        - target: Λίγο ακόμα, έχουμε πολύ κόσμο.
          meaning: A bit longer. We’re very busy.
  Paying:
    bill:
      target: Τον λογαριασμό, παρακαλώ.
      english: The bill, please.
      responses:
        - target: Αμέσως. Μετρητά ή κάρτα;
          meaning: Right away. Cash or card?
        - target: Περιμένετε, έρχεται το γλυκό.
          meaning: Wait, dessert is on its way.
    cash-card:
      speakerRole: staff
      target: Μετρητά ή κάρτα;
      english: Cash or card?
      responses:
        - target: Με κάρτα.
          meaning: By card.
        - target: Μετρητά.
          meaning: Cash.
    split:
      target: Μπορούμε να πληρώσουμε χωριστά;
      english: Can we pay separately?
      responses:
        - target: Ναι, μισά μισά;
          meaning: Yes, half each?
        - target: Πείτε μου πόσα σε κάθε κάρτα.
          meaning: Tell me how much on each card.
    charge:
      target: Τι είναι αυτή η χρέωση;
      english: What is this charge?
      responses:
        - target: Το ψωμί και το νερό.
          meaning: The bread and the water.
        - target: Έχετε δίκιο, θα τη βγάλω.
          meaning: You’re right, I’ll take it off.
    tip:
      target: Μπορώ να αφήσω φιλοδώρημα με την κάρτα;
      english: Can I leave a tip on the card?
      responses:
        - target: Ναι, πόσο να γράψω;
          meaning: Yes, how much shall I enter?
        - target: Καλύτερα μετρητά, αν έχετε.
          meaning: Cash is better, if you have it.
    receipt:
      target: Μου φέρνετε και την απόδειξη;
      english: Could you bring me the receipt too?
      responses:
        - target: Τώρα την τυπώνω.
          meaning: I’m printing it now.
        - target: Είναι στο ποτηράκι, στο τραπέζι.
          meaning: It’s in the little glass on the table.
    compliments:
      target: Συγχαρητήρια στον μάγειρα!
      english: Compliments to the cook!
      responses:
        - target: Θα του το πω, θα χαρεί.
          meaning: I’ll tell him. He’ll be pleased.
        - target: Να μας ξανάρθετε!
          meaning: Do come again!
