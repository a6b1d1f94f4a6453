note: >-
  The weekly street market is the “laikí”, and it runs from early morning until after lunch. Prices are per kilo and you usually fill a bag
  yourself, then hand it over to be weighed. Bring small change; people do not haggle over food, though you may at a flea market.
sections:
  Looking:
    what-shall-i-give:
      speakerRole: staff
      target: Τι να βάλω;
      english: What can I get you?
      responses:
        - target: '{weight} {produce}.'
          meaning: '{weight} of {produce}.'
          slots: {weight: weight=one_kilo, produce: produce}
        - target: Ακόμα κοιτάζω.
          meaning: I’m still looking.
    try-it:
      speakerRole: staff
      target: Ελάτε, δοκιμάστε!
      english: Come on, have a taste!
      responses:
        - target: Πολύ νόστιμο!
          meaning: Very tasty!
        - target: Όχι, ευχαριστώ, έχω αλλεργία.
          meaning: No, thank you. I have an allergy.
    ask-what-is-this:
      intent: ask_what_is_this
      target: Πώς το λένε αυτό;
      english: What’s this called?
      responses:
        - target: Σταμναγκάθι, είναι χόρτο.
          meaning: Stamnagathi. It’s a leafy green.
        - target: Θα σας το γράψω.
          meaning: I’ll write it down for you.
    ask-in-season:
      intent: ask_in_season
      target: Τι είναι της εποχής;
      english: What’s in season?
      responses:
        - target: Τα σύκα και τα σταφύλια.
          meaning: Figs and grapes.
        - target: Τα πορτοκάλια είναι στα καλύτερά τους.
          meaning: The oranges are at their best.
    ask-taste:
      intent: ask_taste
      target: Μπορώ να δοκιμάσω;
      english: May I have a taste?
      responses:
        - target: Βέβαια, πάρτε.
          meaning: Of course, take some.
        - target: Αυτό δεν τρώγεται ωμό.
          meaning: That can’t be eaten raw.
    ask-ripe:
      intent: ask_ripe
      target: Είναι ώριμα;
      english: Are they ripe?
      responses:
        - target: Ναι, για σήμερα.
          meaning: Yes, ready for today.
        - target: Θέλουν δυο μέρες ακόμα.
          meaning: They need two more days.
    ask-local-produce:
      intent: ask_local_produce
      target: Είναι ντόπιο;
      english: Is it from around here?
      responses:
        - target: Ναι, δικής μας παραγωγής.
          meaning: Yes, we produce it ourselves.
        - target: Όχι, είναι εισαγωγής.
          meaning: No, it’s imported.
    ask-pasteurised:
      intent: ask_pasteurised
      target: Είναι από παστεριωμένο γάλα;
      english: Is it made with pasteurised milk?
      responses:
        - target: Ναι, από παστεριωμένο.
          meaning: Yes, pasteurised.
        - target: Όχι, από απαστερίωτο.
          meaning: No, unpasteurised.
        - target: Δεν ξέρω σίγουρα.
          meaning: I don’t know for sure.
    ask-handmade:
      intent: ask_handmade
      target: Είναι χειροποίητο;
      english: Is it handmade?
      responses:
        - target: Ναι, το έφτιαξα εγώ.
          meaning: Yes, I made it.
        - target: Όχι, είναι εργοστασίου.
          meaning: No, it’s factory-made.
  Buying:
    ask-price-per-kilo:
      intent: ask_price_per_kilo
      target: Πόσο πάει το κιλό;
      english: How much is a kilo?
      responses:
        - target: Δύο και πενήντα.
          meaning: Two euros fifty.
        - target: Πάει με το κομμάτι.
          meaning: It’s sold by the piece.
    ask-pick-own:
      intent: ask_pick_own
      target: Μπορώ να διαλέξω εγώ;
      english: May I pick them myself?
      responses:
        - target: Ναι, πάρτε σακούλα.
          meaning: Yes, take a bag.
        - target: Δείξτε μου και τα βάζω εγώ.
          meaning: Show me and I’ll bag them.
    buy-by-weight:
      intent: buy_by_weight
      target: '{weight} {produce}, παρακαλώ.'
      english: '{weight} of {produce}, please.'
      slots: {weight: weight, produce: produce}
      responses:
        - target: Βγήκε λίγο παραπάνω, πειράζει;
          meaning: It’s slightly over. Is that all right?
          answers:
            - target: Δεν πειράζει.
              english: That’s all right.
            - target: Βγάλτε λίγο.
              english: Take a little off.
        - target: Ορίστε.
          meaning: Here you are.
    buy-by-count:
      intent: buy_by_count
      target: '{count} από αυτά, παρακαλώ.'
      english: '{count} of these, please.'
      slots: {count: count}
      responses:
        - target: Κάτι άλλο;
          meaning: Anything else?
          answers:
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
            - target: Και {weight} {produce}.
              english: And {weight} of {produce}.
              slots: {weight: weight, produce: produce=grape}
        - target: Πάνε με το κιλό.
          meaning: They’re sold by the kilo.
    buy-cheese-piece:
      intent: buy_cheese_piece
      target: Ένα μικρό κομμάτι από εκείνο το τυρί, παρακαλώ.
      english: A small piece of that cheese, please.
      responses:
        - target: Τόσο;
          meaning: This much?
          answers:
            - target: Ναι, μια χαρά.
              english: Yes, that’s fine.
            - target: Πιο μικρό.
              english: Smaller.
        - target: Το δίνω μόνο ολόκληρο.
          meaning: I only sell it whole.
    ask-little-more:
      intent: ask_little_more
      target: Λίγο ακόμα, παρακαλώ.
      english: A little more, please.
      responses:
        - target: Είναι καλά έτσι;
          meaning: Is that all right?
          answers:
            - target: Ναι, μια χαρά.
              english: Yes, that’s fine.
            - target: Κι άλλο.
              english: More.
        - target: Αυτό ήταν το τελευταίο.
          meaning: That was the last of it.
    ask-little-less:
      intent: ask_little_less
      target: Λίγο λιγότερο, παρακαλώ.
      english: A little less, please.
      responses:
        - target: Είναι καλά έτσι;
          meaning: Is that all right?
          answers:
            - target: Ναι, μια χαρά.
              english: Yes, that’s fine.
            - target: Ακόμα λιγότερο.
              english: Even less.
        - target: Εντάξει.
          meaning: All right.
    say-enough:
      intent: say_enough
      target: Φτάνει, ευχαριστώ.
      english: That’s enough, thank you.
      responses:
        - target: Τρία ευρώ, παρακαλώ.
          meaning: Three euros, please.
        - target: Σας βάζω και ένα δώρο.
          meaning: I’ll throw in one for free.
    clean-fish:
      target: Μου καθαρίζετε τα ψάρια;
      english: Could you clean the fish for me?
      responses:
        - target: Για σχάρα ή για τηγάνι;
          meaning: For grilling or frying?
          answers:
            - target: Για σχάρα.
              english: For grilling.
            - target: Για τηγάνι.
              english: For frying.
        - target: Αυτά δεν θέλουν καθάρισμα.
          meaning: These don’t need cleaning.
  Paying:
    any-coins:
      speakerRole: staff
      target: Μήπως έχετε ψιλά;
      english: Do you have any small change?
      responses:
        - target: Ναι, ορίστε.
          meaning: Yes, here you are.
        - target: Δυστυχώς όχι.
          meaning: Unfortunately not.
    offer-price:
      intent: offer_price
      target: Μου το αφήνετε {euros};
      english: Would you take {euros}?
      slots: {euros: euros}
      responses:
        - target: Άντε, πάρτε το.
          meaning: Go on then, take it.
        - target: Δεν βγαίνω με τόσα.
          meaning: I can’t do it for that.
    say-too-expensive:
      intent: say_too_expensive
      target: Είναι πολύ ακριβό για μένα.
      english: That’s too expensive for me.
      responses:
        - target: Πόσα δίνετε;
          meaning: What will you give?
          answers:
            - target: '{euros}.'
              english: '{euros}.'
              slots: {euros: euros=10}
            - target: Θα το σκεφτώ.
              english: I’ll think about it.
        - target: Έχω και πιο φτηνό.
          meaning: I have a cheaper one too.
    ask-pack-for-travel:
      intent: ask_pack_for_travel
      target: Μπορείτε να το συσκευάσετε για ταξίδι;
      english: Can you pack it for travelling?
      responses:
        - target: Ναι, θα το τυλίξω καλά.
          meaning: Yes, I’ll wrap it well.
        - target: Έχω μόνο σακούλες.
          meaning: I only have bags.
