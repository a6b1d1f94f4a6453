note: >-
  Say “Yia sas”, pick a table and order several plates for the middle. House wine comes by the kilo, and fresh fish is chosen from the ice
  and priced by weight, so see it weighed. Fruit or a sweet on the house usually follows your request for the bill; stay and accept it.
sections:
  Arriving:
    sea-table:
      target: Να καθίσουμε δίπλα στο κύμα;
      english: May we sit right by the water?
      responses:
        - target: Καθίστε, σας στρώνω αμέσως.
          meaning: Sit down, I’ll lay the table.
        - target: Εκεί φυσάει, καλύτερα πιο μέσα.
          meaning: It’s windy there. Better further in.
    join:
      target: Μπορούμε να ενώσουμε δύο τραπέζια;
      english: Can we push two tables together?
      responses:
        - target: Αφήστε, θα το κάνω εγώ.
          meaning: Leave it, I’ll do it.
        - target: Έχω ένα μεγάλο στην αυλή.
          meaning: I have a big one in the courtyard.
    cooked:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Τι μαγειρευτά έχετε σήμερα;
      english: What home-cooked dishes do you have today?
      responses:
        - target: Φασολάκια, γιουβέτσι και λαχανοντολμάδες.
          meaning: Green beans, meat with orzo, and stuffed cabbage.
        - target: Το βράδυ έχουμε μόνο της ώρας.
          meaning: In the evening we only cook to order.
    kitchen:
      target: Μπορούμε να δούμε τα ταψιά;
      english: May we see the dishes in the kitchen?
      responses:
        - target: Ελάτε μέσα να διαλέξετε.
          meaning: Come in and choose.
        - target: Δεν γίνεται, θα σας τα πω εγώ.
          meaning: That’s not possible. I’ll tell you what there is.
    bread:
      speakerRole: staff
      target: Ψωμάκι να φέρω;
      english: Shall I bring some bread?
      responses:
        - target: Ναι, ψημένο με λάδι και ρίγανη.
          meaning: Yes, grilled with oil and oregano.
        - target: Όχι, ευχαριστούμε, δεν θέλουμε ψωμί.
          meaning: No, thank you, we don’t want bread.
  Ordering:
    middle:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Όλα στη μέση, να τα μοιραστούμε.
      english: Everything in the middle, to share.
      responses:
        - target: Σας φέρνω πιατάκια.
          meaning: I’ll bring small plates.
        - target: Θα έρχονται όπως βγαίνουν.
          meaning: They’ll come as they’re ready.
    dips:
      target: Ένα τζατζίκι και μια μελιτζανοσαλάτα.
      english: A tzatziki and an aubergine dip.
      responses:
        - target: Και πιτούλες μαζί;
          meaning: With some pitta?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
        - target: Δοκιμάστε και την τυροκαυτερή.
          meaning: Try the spicy cheese dip too.
    greens:
      target: Τι χόρτα έχετε;
      english: What boiled greens do you have?
      responses:
        - target: Βλίτα από τον κήπο.
          meaning: Amaranth from the garden.
        - target: Ραδίκια, λίγο πικρά.
          meaning: Chicory, a little bitter.
    fritters:
      target: Βάλτε μας και κολοκυθοκεφτέδες.
      english: Add some courgette fritters too.
      responses:
        - target: Έχει πέντε η μερίδα, φτάνουν;
          meaning: There are five in a portion. Is that enough?
          answers:
            - target: Ναι, φτάνουν.
              english: Yes, that’s enough.
            - target: Βάλτε δύο μερίδες.
              english: Make it two portions.
        - target: Έχω μόνο κολοκυθάκια τηγανητά.
          meaning: I only have fried courgette slices.
    chops:
      target: Ένα κιλό παϊδάκια.
      english: A kilo of lamb chops.
      responses:
        - target: Θέλουν είκοσι λεπτά στα κάρβουνα.
          meaning: They take twenty minutes on the charcoal.
        - target: Με πατάτες τηγανητές;
          meaning: With chips?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    fish:
      isKeyPhrase: true
      target: Τι φρέσκο ψάρι έχετε;
      english: What fresh fish do you have?
      responses:
        - target: Μπαρμπούνια και τσιπούρες, ελάτε να δείτε.
          meaning: Red mullet and bream. Come and see.
        - target: Δεν βγήκαν τα καΐκια, είχε αέρα.
          meaning: The boats didn’t go out. It was windy.
    weigh:
      answerInput: price
      target: Μου το ζυγίζετε να ξέρω την τιμή;
      english: Could you weigh it so I know the price?
      responses:
        - target: Εφτακόσια γραμμάρια, σαράντα δύο ευρώ.
          meaning: Seven hundred grams, forty-two euros.
        - target: Ναι, μπροστά σας.
          meaning: Yes, in front of you.
    frozen:
      target: Το καλαμάρι είναι φρέσκο ή κατεψυγμένο;
      english: Is the squid fresh or frozen?
      responses:
        - target: Φρέσκο, σημερινό.
          meaning: Fresh, today’s.
        - target: Κατεψυγμένο, το γράφει ο κατάλογος.
          meaning: Frozen. It says so on the menu.
    grilled-fried:
      speakerRole: staff
      target: Ψητό ή τηγανητό;
      english: Grilled or fried?
      responses:
        - target: Ψητό, με λαδολέμονο.
          meaning: Grilled, with oil and lemon.
        - target: Εσείς πώς το προτείνετε;
          meaning: How do you recommend it?
    wine:
      isKeyPhrase: true
      target: Μισό κιλό χύμα λευκό.
      english: Half a litre of house white.
      responses:
        - target: Είναι δικό μας, θα σας αρέσει.
          meaning: It’s our own. You’ll like it.
        - target: Απλό ή ρετσίνα;
          meaning: Ordinary or retsina?
          answers:
            - target: Απλό.
              english: Ordinary.
            - target: Ρετσίνα.
              english: Retsina.
    enough:
      target: Φτάνουν αυτά για τέσσερις;
      english: Is that enough for four?
      responses:
        - target: Φτάνουν και περισσεύουν!
          meaning: More than enough!
        - target: Ξεκινήστε και βλέπουμε.
          meaning: Make a start and we’ll see.
  At the table:
    fillet:
      target: Μας καθαρίζετε το ψάρι;
      english: Could you fillet the fish for us?
      responses:
        - target: Βεβαίως. Το κεφάλι το θέλετε;
          meaning: Certainly. Do you want the head?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
        - target: Αυτά τρώγονται ολόκληρα.
          meaning: These are eaten whole.
    lemon:
      target: Λίγο λεμόνι ακόμα και άλλη μια κανάτα.
      english: Some more lemon and another jug.
      responses:
        - target: Έφτασε!
          meaning: Coming right up!
        - target: Κρασί ή νερό;
          meaning: Wine or water?
          answers:
            - target: Κρασί.
              english: Wine.
            - target: Νερό.
              english: Water.
    cat:
      target: Κάνει να ταΐσω τη γάτα;
      english: Is it all right to feed the cat?
      responses:
        - target: Καλύτερα όχι, θα έρθουν όλες.
          meaning: Better not, they’ll all come.
        - target: Ναι, αλλά όχι στο τραπέζι.
          meaning: Yes, but not at the table.
  Leaving:
    treat:
      speakerRole: staff
      target: Το καρπούζι είναι κερασμένο.
      english: The watermelon is on the house.
      responses:
        - target: Ευχαριστούμε πολύ!
          meaning: Thank you very much!
        - target: Σκάσαμε, αλλά θα το φάμε!
          meaning: We’re stuffed, but we’ll eat it!
    bill:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: Μας κάνετε τον λογαριασμό;
      english: Could you make up our bill?
      responses:
        - target: Καθίστε, πρώτα το κέρασμα.
          meaning: Stay put. First something on the house.
        - target: Τώρα τον φέρνω.
          meaning: I’ll bring it now.
    praise:
      target: Γεια στα χέρια σας!
      english: Bless your hands, that was delicious!
      responses:
        - target: Με τις υγείες σας!
          meaning: Good health to you!
        - target: Η μάνα μου τα φτιάχνει όλα.
          meaning: My mother makes it all.
