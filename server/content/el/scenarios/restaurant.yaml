note: >-
  Greet the staff with “Kalispéra” in the evening; locals seldom dine before nine. Starters go in the middle for everyone, and dishes arrive
  as they are ready. The bill comes only when you ask, often after a free dessert, and rounding up is a normal tip.
sections:
  Arriving:
    table-two:
      target: Καλησπέρα, ένα τραπέζι για δύο.
      english: Good evening, a table for two.
      responses:
        - target: Περάστε. Μέσα ή έξω;
          meaning: Come in. Inside or outside?
          answers:
            - target: Μέσα.
              english: Inside.
            - target: Έξω.
              english: Outside.
        - target: Σε κανένα εικοσάλεπτο.
          meaning: In about twenty minutes.
    booked:
      speakerRole: staff
      target: Έχετε κάνει κράτηση;
      english: Have you booked?
      responses:
        - target: Ναι, {for_time}.
          meaning: Yes, {for_time}.
          slots: {for_time: for_time=21:00}
        - target: Όχι, υπάρχει κάτι ελεύθερο;
          meaning: No, is anything free?
    how-many:
      speakerRole: staff
      target: Πόσα άτομα είστε;
      english: How many of you are there?
      responses:
        - target: Είμαστε {group_size}.
          meaning: There are {group_size} of us.
          slots: {group_size: group_size}
        - target: Ένα άτομο.
          meaning: One person.
    book:
      target: Θέλω να κλείσω τραπέζι για αύριο βράδυ.
      english: I’d like to book a table for tomorrow evening.
      responses:
        - target: Τι ώρα και σε τι όνομα;
          meaning: What time, and in what name?
          answers:
            - target: '{at_time}, στο όνομα {name}.'
              english: '{at_time}, in the name of {name}.'
              slots: {at_time: at_time, name: name}
            - target: Θα σας τα γράψω.
              english: I’ll write them down for you.
        - target: Αύριο είμαστε γεμάτοι.
          meaning: We’re full tomorrow.
    kitchen-open:
      intent: ask_kitchen_open
      target: Είναι ανοιχτή η κουζίνα;
      english: Is the kitchen open?
      responses:
        - target: Ναι, μέχρι τα μεσάνυχτα.
          meaning: Yes, until midnight.
        - target: Ανοίγει σε μισή ώρα.
          meaning: It opens in half an hour.
    high-chair:
      intent: ask_high_chair
      target: Έχετε καρεκλάκι για το μωρό;
      english: Do you have a high chair for the baby?
      responses:
        - target: Ναι, σας φέρνω ένα.
          meaning: Yes, I’ll bring you one.
        - target: Όχι, αλλά χωράει το καρότσι.
          meaning: No, but there’s room for the pushchair.
    state-table-booking:
      intent: state_table_booking
      target: Έχω κλείσει τραπέζι στο όνομα {name}.
      english: I’ve booked a table in the name of {name}.
      slots: {name: name}
      responses:
        - target: Περάστε, είναι έτοιμο.
          meaning: Come in, it’s ready.
        - target: Για τι ώρα;
          meaning: For what time?
          answers:
            - target: '{for_time}.'
              english: '{for_time}.'
              slots: {for_time: for_time}
            - target: Για τώρα.
              english: For now.
    ask-sit-outside:
      intent: ask_sit_outside
      target: Έχετε τραπέζι έξω;
      english: Do you have a table outside?
      responses:
        - target: Ναι, καθίστε όπου θέλετε.
          meaning: Yes, sit wherever you like.
        - target: Μόνο μέσα, δυστυχώς.
          meaning: Only inside, I’m afraid.
    ask-wheelchair-table:
      intent: ask_wheelchair_table
      target: Έχετε τραπέζι με χώρο για αναπηρικό αμαξίδιο;
      english: Do you have a table with room for a wheelchair?
      responses:
        - target: Ναι, θα βγάλω μια καρέκλα.
          meaning: Yes, I’ll take a chair away.
        - target: Μόνο έξω, μέσα έχει σκαλιά.
          meaning: Only outside. There are steps inside.
    ask-table:
      intent: ask_table
      target: Ένα τραπέζι για {person_count}, παρακαλώ.
      english: A table for {person_count}, please.
      slots: {person_count: person_count}
      responses:
        - target: Καθίστε όπου θέλετε.
          meaning: Sit wherever you like.
        - target: Είμαστε γεμάτοι, μπορείτε να περιμένετε;
          meaning: We’re full. Can you wait?
          answers:
            - target: Ναι, θα περιμένουμε.
              english: Yes, we’ll wait.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    book-table:
      intent: book_table
      target: Θέλω να κλείσω τραπέζι για {person_count}, {day} {at_time}.
      english: I’d like to book a table for {person_count} {day} {at_time}.
      slots: {person_count: person_count, day: day, at_time: at_time}
      responses:
        - target: Σε τι όνομα;
          meaning: In what name?
          answers:
            - target: Στο όνομα {name}.
              english: In the name of {name}.
              slots: {name: name}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
        - target: Δυστυχώς εκείνη την ώρα είμαστε γεμάτοι.
          meaning: I’m afraid we’re full at that time.
    state-dining-alone:
      intent: state_dining_alone
      target: Είμαι μόνο εγώ.
      english: It’s just me.
      responses:
        - target: Καθίστε όπου θέλετε.
          meaning: Sit wherever you like.
        - target: Έχω ένα μικρό τραπέζι εδώ.
          meaning: I have a small table here.
  Choosing:
    ask-menu:
      intent: ask_menu
      target: Τον κατάλογο, παρακαλώ.
      english: The menu, please.
      responses:
        - target: Ορίστε.
          meaning: Here you are.
        - target: Θα σας πω εγώ τι έχουμε.
          meaning: I’ll tell you what we have.
    english-menu:
      intent: ask_english_menu
      target: Υπάρχει κατάλογος στα αγγλικά;
      english: Is there a menu in English?
      responses:
        - target: Γυρίστε σελίδα, είναι από πίσω.
          meaning: Turn the page, it’s on the back.
        - target: Όχι, θα σας τα εξηγήσω εγώ.
          meaning: No, I’ll explain it all to you.
    recommend:
      intent: ask_recommendation
      target: Τι μας προτείνετε;
      english: What do you recommend?
      responses:
        - target: Το αρνάκι στον φούρνο.
          meaning: The oven-roast lamb.
        - target: Προτιμάτε κρέας ή ψάρι;
          meaning: Do you prefer meat or fish?
          answers:
            - target: Κρέας.
              english: Meat.
            - target: Ψάρι.
              english: Fish.
            - target: Κάτι με λαχανικά.
              english: Something with vegetables.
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
    spicy:
      intent: ask_dish_spicy
      target: Είναι καυτερό;
      english: Is it spicy?
      responses:
        - target: Καίει λιγάκι.
          meaning: It’s a little hot.
        - target: Όχι, καθόλου.
          meaning: No, not at all.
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
    ask-set-menu:
      intent: ask_set_menu
      target: Υπάρχει μενού με σταθερή τιμή;
      english: Is there a set menu?
      responses:
        - target: Ναι, με σαλάτα και κυρίως πιάτο.
          meaning: Yes, with a salad and a main course.
        - target: Όχι, διαλέγετε από τον κατάλογο.
          meaning: No, you choose from the menu.
    ask-more-time-to-order:
      intent: ask_more_time_to_order
      target: Θέλουμε λίγα λεπτά ακόμα.
      english: We need a few more minutes.
      responses:
        - target: Βεβαίως, με την ησυχία σας.
          meaning: Certainly, take your time.
        - target: Να φέρω κάτι να πιείτε;
          meaning: Shall I bring you something to drink?
          answers:
            - target: Νερό, παρακαλώ.
              english: Water, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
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
    salad:
      target: Μια χωριάτικη για αρχή.
      english: A Greek salad to start.
      responses:
        - target: Με κρεμμύδι;
          meaning: With onion?
          answers:
            - target: Ναι, βάλτε.
              english: Yes, add some.
            - target: Όχι, χωρίς.
              english: No, without.
        - target: Να φέρω και ένα τζατζίκι;
          meaning: Shall I bring a tzatziki too?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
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
          answers:
            - target: Χοιρινό.
              english: Pork.
            - target: Κοτόπουλο.
              english: Chicken.
        - target: Απ’ όλα;
          meaning: With everything in?
          answers:
            - target: Ναι, απ’ όλα.
              english: Yes, everything.
            - target: Χωρίς {food}.
              english: Without {food}.
              slots: {food: gyros_filling}
            - target: Χωρίς τζατζίκι.
              english: Without tzatziki.
    no-onion:
      intent: order_without_food
      target: Το δικό μου χωρίς {food}.
      english: Mine without {food}.
      slots: {food: food}
      responses:
        - target: Εντάξει, το σημείωσα.
          meaning: All right, I’ve noted it.
        - target: Δεν γίνεται, το φαγητό είναι ήδη έτοιμο.
          meaning: That’s not possible. The dish is already made.
    steak:
      speakerRole: staff
      target: Πώς το θέλετε ψημένο;
      english: How would you like it cooked?
      responses:
        - target: Μέτρια ψημένο.
          meaning: Medium.
        - target: Καλοψημένο, παρακαλώ.
          meaning: Well done, please.
    child:
      intent: ask_plain_child_dish
      target: Κάνετε κάτι απλό για παιδιά;
      english: Do you do something simple for children?
      responses:
        - target: Μακαρόνια ή μπιφτέκι με πατάτες.
          meaning: Pasta, or a beef patty with chips.
        - target: Μπορούμε να βάλουμε μισή μερίδα.
          meaning: We can serve a half portion.
    order-dish:
      intent: order_dish
      target: 'Θα πάρω αυτό: {dish}.'
      english: 'I’ll have this: {dish}.'
      slots: {dish: dish}
      responses:
        - target: Έγινε. Κάτι άλλο;
          meaning: Done. Anything else?
          answers:
            - target: Αυτά, ευχαριστώ.
              english: That’s all, thanks.
            - target: 'Θα πάρω και αυτό: {dish}.'
              english: 'I’ll have this too: {dish}.'
              slots: {dish: dish=choriatiki}
        - target: Δυστυχώς σήμερα δεν έχουμε.
          meaning: I’m afraid we don’t have that today.
    order-meat-well-done:
      intent: order_meat_well_done
      target: Καλοψημένο, παρακαλώ.
      english: Well done, please.
      responses:
        - target: Εντάξει.
          meaning: All right.
        - target: Θα αργήσει λίγο.
          meaning: It’ll take a little longer.
    order-meat-medium-rare:
      intent: order_meat_medium_rare
      target: Μέτριο προς σενιάν, παρακαλώ.
      english: Medium rare, please.
      responses:
        - target: Εντάξει.
          meaning: All right.
        - target: Αυτό το σερβίρουμε μόνο καλοψημένο.
          meaning: We only serve that well done.
    order-to-share:
      intent: order_to_share
      target: Αυτό θα το μοιραστούμε.
      english: We’d like to share this.
      responses:
        - target: Το βάζω στη μέση.
          meaning: I’ll put it in the middle.
        - target: Θα φέρω κι άλλο πιάτο.
          meaning: I’ll bring another plate.
  Special requests:
    ask-sauce-on-side:
      intent: ask_sauce_on_side
      target: Μπορείτε να φέρετε τη σάλτσα χωριστά;
      english: Could I have the sauce on the side?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Δυστυχώς μαγειρεύεται μέσα στη σάλτσα.
          meaning: I’m afraid it’s cooked in the sauce.
    ask-little-salt:
      intent: ask_little_salt
      target: Με πολύ λίγο αλάτι, παρακαλώ.
      english: With very little salt, please.
      responses:
        - target: Θα το πω στην κουζίνα.
          meaning: I’ll tell the kitchen.
        - target: Αυτό είναι ήδη αλατισμένο.
          meaning: That one is already salted.
    ask-move-chair:
      intent: ask_move_chair
      target: Μπορείτε να πάρετε αυτή την καρέκλα, παρακαλώ;
      english: Could you take this chair away, please?
      responses:
        - target: Αμέσως.
          meaning: Right away.
        - target: Σε εκείνο το τραπέζι έχει περισσότερο χώρο.
          meaning: There’s more room at that table.
    ask-dog-water:
      intent: ask_dog_water
      target: Μου φέρνετε λίγο νερό για τον σκύλο μου;
      english: Could my dog have some water?
      responses:
        - target: Ναι, φέρνω ένα μπολ.
          meaning: Yes, I’ll bring a bowl.
        - target: Έχει ένα μπολ στην είσοδο.
          meaning: There’s a bowl at the entrance.
    order-plain-pasta:
      intent: order_plain_pasta
      target: Σκέτα μακαρόνια ή σκέτο ρύζι, χωρίς σάλτσα, παρακαλώ.
      english: Plain pasta or rice, with no sauce, please.
      responses:
        - target: Βεβαίως. Θέλετε τυρί από πάνω;
          meaning: Certainly. Would you like cheese on top?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, χωρίς τίποτα.
              english: No, with nothing on it.
        - target: Δυστυχώς δεν έχουμε σκέτα.
          meaning: I’m afraid we don’t have them plain.
    ask-salad-instead:
      intent: ask_salad_instead
      target: Μπορώ να έχω σαλάτα αντί για τη γαρνιτούρα;
      english: Could I have salad instead of the side dish?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Η σαλάτα χρεώνεται χωριστά.
          meaning: The salad is charged separately.
    ask-contains-sugar:
      intent: ask_contains_sugar
      target: Αυτό περιέχει ζάχαρη;
      english: Is there sugar in this?
      responses:
        - target: Ναι, έχει ζάχαρη.
          meaning: Yes, it has sugar in it.
        - target: Ζάχαρη δεν έχει, αλλά έχει μέλι.
          meaning: It has no sugar, but it has honey.
        - target: Όχι, δεν βάζουμε ζάχαρη.
          meaning: No, we don’t add sugar.
  Drinks:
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
          answers:
            - target: Μικρό.
              english: Small.
            - target: Μεγάλο.
              english: Large.
        - target: Έχουμε μόνο σόδα.
          meaning: We only have soda water.
    ask-tap-water:
      intent: ask_tap_water
      target: Λίγο νερό βρύσης, παρακαλώ.
      english: Some tap water, please.
      responses:
        - target: Σας φέρνω μια κανάτα.
          meaning: I’ll bring you a jug.
        - target: Εδώ δεν πίνεται, μόνο εμφιαλωμένο.
          meaning: It isn’t drinkable here. Only bottled.
    order-bottled-water:
      intent: order_bottled_water
      target: Ένα μπουκάλι νερό χωρίς ανθρακικό, παρακαλώ.
      english: A bottle of still water, please.
      responses:
        - target: Μικρό ή μεγάλο;
          meaning: Small or large?
          answers:
            - target: Μικρό.
              english: Small.
            - target: Μεγάλο.
              english: Large.
        - target: Αμέσως.
          meaning: Right away.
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
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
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
      intent: ask_pack_leftovers
      target: Μας βάζετε σε πακέτο αυτά που έμειναν;
      english: Could you pack up what’s left?
      responses:
        - target: Φυσικά, και το ψωμί;
          meaning: Of course. The bread too?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
        - target: Σας φέρνω ένα κουτί.
          meaning: I’ll bring you a box.
    ask-more-bread:
      intent: ask_more_bread
      target: Λίγο ψωμί ακόμα, παρακαλώ.
      english: Some more bread, please.
      responses:
        - target: Αμέσως.
          meaning: Right away.
        - target: Να το ψήσω;
          meaning: Shall I toast it?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    ask-cutlery:
      intent: ask_cutlery
      target: Μου φέρνετε μαχαίρι και πιρούνι;
      english: Could I have a knife and fork?
      responses:
        - target: Αμέσως.
          meaning: Right away.
        - target: Είναι στο καλάθι με το ψωμί.
          meaning: They’re in the bread basket.
    praise-food:
      intent: praise_food
      target: Ήταν πεντανόστιμο!
      english: That was delicious!
      responses:
        - target: Με τις υγείες σας!
          meaning: Good health to you!
        - target: Χαίρομαι που σας άρεσε.
          meaning: I’m glad you liked it.
    apologise-for-mess:
      intent: apologise_for_mess
      target: Συγγνώμη που λερώσαμε.
      english: Sorry about the mess.
      responses:
        - target: Δεν πειράζει, θα το καθαρίσω.
          meaning: Never mind, I’ll clean it up.
        - target: Σας φέρνω χαρτοπετσέτες.
          meaning: I’ll bring you some napkins.
  Problems:
    wrong-dish:
      intent: report_wrong_order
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
          answers:
            - target: Ναι, φέρτε τον κατάλογο.
              english: Yes, bring the menu.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    delay:
      intent: report_food_waiting
      target: Θα αργήσει πολύ το φαγητό;
      english: Will the food be much longer?
      responses:
        - target: Βγαίνει σε πέντε λεπτά.
          meaning: It’ll be out in five minutes.
        - target: Λίγο ακόμα, έχουμε πολύ κόσμο.
          meaning: A bit longer. We’re very busy.
    report-undercooked:
      intent: report_undercooked
      target: Αυτό είναι άψητο από μέσα.
      english: This isn’t cooked through.
      responses:
        - target: Συγγνώμη, θα το ψήσουμε κι άλλο.
          meaning: Sorry, we’ll cook it some more.
        - target: Σας φέρνω καινούργιο.
          meaning: I’ll bring you a new one.
  Paying:
    bill:
      intent: ask_bill
      target: Τον λογαριασμό, παρακαλώ.
      english: The bill, please.
      responses:
        - target: Αμέσως. Μετρητά ή κάρτα;
          meaning: Right away. Cash or card?
          answers:
            - target: Με κάρτα.
              english: By card.
            - target: Μετρητά.
              english: Cash.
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
      intent: ask_split_bill
      target: Μπορούμε να πληρώσουμε χωριστά;
      english: Can we pay separately?
      responses:
        - target: Ναι, μισά μισά;
          meaning: Yes, half each?
          answers:
            - target: Ναι, μισά μισά.
              english: Yes, half each.
            - target: Ο καθένας τα δικά του.
              english: Each pays for their own.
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
          answers:
            - target: '{euros}.'
              english: '{euros}.'
              slots: {euros: euros=5}
            - target: Στρογγυλέψτε το ποσό.
              english: Round it up.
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
    ask-service-included:
      intent: ask_service_included
      target: Το σέρβις περιλαμβάνεται στην τιμή;
      english: Is service included?
      responses:
        - target: Ναι, το φιλοδώρημα είναι προαιρετικό.
          meaning: Yes, a tip is optional.
        - target: Ναι, χρεώνουμε επιπλέον μόνο το ψωμί.
          meaning: Yes, only the bread is extra.
    report-bill-error:
      intent: report_bill_error
      target: Νομίζω ότι υπάρχει λάθος στον λογαριασμό.
      english: I think there’s a mistake in the bill.
      responses:
        - target: Να τον δούμε μαζί.
          meaning: Let’s look at it together.
        - target: Έχετε δίκιο, το διορθώνω.
          meaning: You’re right. I’ll correct it.
