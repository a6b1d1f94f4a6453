note: >-
  Say “Yia sas” as you go in. Small shops often close in the afternoon and reopen on Tuesday, Thursday and Friday evenings, while tourist
  shops stay open late. Sizes are European, and shops tend to offer an exchange rather than a refund.
sections:
  Looking:
    can-i-help:
      speakerRole: staff
      target: Μπορώ να σας βοηθήσω;
      english: Can I help you?
      responses:
        - target: Ψάχνω {clothing}.
          meaning: I’m looking for {clothing}.
          slots: {clothing: clothing}
        - target: Όχι ακόμα, ευχαριστώ.
          meaning: Not yet, thanks.
    say-just-looking:
      intent: say_just_looking
      target: Απλώς κοιτάζω, ευχαριστώ.
      english: I’m just looking, thanks.
      responses:
        - target: Με την ησυχία σας.
          meaning: Take your time.
        - target: Αν χρειαστείτε κάτι, εδώ είμαι.
          meaning: If you need anything, I’m here.
    ask-for-clothing:
      intent: ask_for_clothing
      target: Ψάχνω {clothing}.
      english: I’m looking for {clothing}.
      slots: {clothing: clothing}
      responses:
        - target: Για εσάς είναι;
          meaning: Is it for you?
          answers:
            - target: Ναι, για μένα.
              english: Yes, for me.
            - target: Όχι, για δώρο.
              english: No, it’s a gift.
            - target: Όχι, για παιδί.
              english: No, for a child.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
    ask-souvenir:
      intent: ask_souvenir
      target: Ψάχνω κάτι τοπικό για δώρο.
      english: I’m looking for a local gift.
      responses:
        - target: Αυτά τα κεραμικά φτιάχνονται εδώ.
          meaning: These ceramics are made here.
        - target: Μέχρι τι ποσό;
          meaning: Up to how much?
          answers:
            - target: Μέχρι {euros}.
              english: Up to {euros}.
              slots: {euros: euros}
            - target: Δείξτε μου τι έχετε.
              english: Show me what you have.
    ask-where-to-buy:
      intent: ask_where_to_buy
      target: Πού μπορώ να αγοράσω {shop_item};
      english: Where can I buy {shop_item}?
      slots: {shop_item: shop_item}
      responses:
        - target: Δοκιμάστε στον κεντρικό δρόμο.
          meaning: Try the main street.
        - target: Έχουμε κι εμείς.
          meaning: We sell that here too.
    real-leather:
      target: Είναι γνήσιο δέρμα;
      english: Is it real leather?
      responses:
        - target: Ναι, ελληνικό.
          meaning: Yes, Greek leather.
        - target: Όχι, είναι συνθετικό.
          meaning: No, it’s synthetic.
    ask-cheaper-item:
      intent: ask_cheaper_item
      target: Έχετε κάτι πιο οικονομικό;
      english: Do you have anything cheaper?
      responses:
        - target: Αυτά έχουν έκπτωση.
          meaning: These are reduced.
        - target: Αυτό είναι το πιο φτηνό.
          meaning: This is the cheapest.
  Sizes:
    what-size:
      speakerRole: staff
      target: Τι νούμερο φοράτε;
      english: What size do you take?
      responses:
        - target: Φοράω {clothing_size}.
          meaning: I take {clothing_size}.
          slots: {clothing_size: clothing_size}
        - target: Στα παπούτσια, {shoe_size}.
          meaning: In shoes, {shoe_size}.
          slots: {shoe_size: shoe_size}
    ask-clothing-size:
      intent: ask_clothing_size
      target: Το έχετε σε {clothing_size};
      english: Do you have this in {clothing_size}?
      slots: {clothing_size: clothing_size}
      responses:
        - target: Μισό λεπτό να κοιτάξω.
          meaning: Just a moment while I look.
        - target: Μόνο σε άλλο χρώμα.
          meaning: Only in another colour.
    ask-shoe-size:
      intent: ask_shoe_size
      target: Έχετε αυτά τα παπούτσια σε νούμερο {shoe_size};
      english: Do you have these shoes in size {shoe_size}?
      slots: {shoe_size: shoe_size}
      responses:
        - target: Ναι, σας τα φέρνω.
          meaning: Yes, I’ll get them.
        - target: Αυτό το νούμερο τελείωσε.
          meaning: That size is sold out.
    ask-other-colour:
      intent: ask_other_colour
      target: Το έχετε σε {colour};
      english: Do you have this in {colour}?
      slots: {colour: colour=blue}
      responses:
        - target: Ναι, ορίστε.
          meaning: Yes, here you are.
        - target: Μόνο στα χρώματα που βλέπετε.
          meaning: Only in the colours you see.
    ask-try-on:
      intent: ask_try_on
      target: Μπορώ να το δοκιμάσω;
      english: Can I try it on?
      responses:
        - target: Ναι, το δοκιμαστήριο είναι στο βάθος.
          meaning: Yes, the fitting room is at the back.
        - target: Αυτό δεν δοκιμάζεται.
          meaning: That one can’t be tried on.
    does-it-fit:
      speakerRole: staff
      target: Σας κάνει;
      english: Does it fit?
      responses:
        - target: Ναι, μια χαρά.
          meaning: Yes, that’s fine.
        - target: Είναι στενό.
          meaning: It’s tight.
        - target: Είναι φαρδύ.
          meaning: It’s loose.
    ask-bigger-size:
      intent: ask_bigger_size
      target: Έχετε μεγαλύτερο νούμερο;
      english: Do you have a bigger size?
      responses:
        - target: Μισό λεπτό να κοιτάξω.
          meaning: Just a moment while I look.
        - target: Αυτό είναι το μεγαλύτερο.
          meaning: This is the biggest.
    ask-smaller-size:
      intent: ask_smaller_size
      target: Έχετε μικρότερο νούμερο;
      english: Do you have a smaller size?
      responses:
        - target: Μισό λεπτό να κοιτάξω.
          meaning: Just a moment while I look.
        - target: Αυτό είναι το μικρότερο.
          meaning: This is the smallest.
  Paying and returns:
    buy-item:
      intent: buy_item
      target: Θα το πάρω.
      english: I’ll take it.
      responses:
        - target: Με γεια!
          meaning: Enjoy it!
        - target: Μετρητά ή κάρτα;
          meaning: Cash or card?
          answers:
            - target: Με κάρτα.
              english: By card.
            - target: Μετρητά.
              english: Cash.
    ask-gift-wrap:
      intent: ask_gift_wrap
      target: Μου το τυλίγετε για δώρο;
      english: Could you gift-wrap it?
      responses:
        - target: Βεβαίως, βάζω και κάρτα αλλαγής.
          meaning: Certainly. I’ll put in a gift receipt too.
        - target: Έχω μόνο σακουλάκι.
          meaning: I only have a little bag.
    ask-tax-refund:
      intent: ask_tax_refund
      target: Μου δίνετε έντυπο για επιστροφή φόρου;
      english: Could I have a tax refund form?
      responses:
        - target: Ναι, το διαβατήριό σας, παρακαλώ.
          meaning: Yes. Your passport, please.
        - target: Το ποσό είναι κάτω από το όριο.
          meaning: The amount is below the minimum.
    return-item:
      intent: return_item
      target: Θα ήθελα να το επιστρέψω.
      english: I’d like to return this.
      responses:
        - target: Έχετε την απόδειξη;
          meaning: Do you have the receipt?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Κάνουμε μόνο αλλαγές.
          meaning: We only do exchanges.
    exchange-item:
      intent: exchange_item
      target: Μπορώ να το αλλάξω;
      english: Can I exchange this?
      responses:
        - target: Ναι, διαλέξτε κάτι άλλο.
          meaning: Yes, choose something else.
        - target: Όχι χωρίς το καρτελάκι.
          meaning: Not without the tag.
  Services:
    ask-haircut:
      intent: ask_haircut
      target: Θα ήθελα ένα κούρεμα.
      english: I’d like a haircut.
      responses:
        - target: Πόσο κοντά;
          meaning: How short?
          answers:
            - target: Μόνο τις άκρες.
              english: Just a trim.
            - target: Σας δείχνω φωτογραφία.
              english: I’ll show you a photo.
        - target: Μόνο με ραντεβού.
          meaning: By appointment only.
    ask-repair-item:
      intent: ask_repair_item
      target: Μπορείτε να επισκευάσετε {repair_item};
      english: Can you repair {repair_item}?
      slots: {repair_item: repair_item}
      responses:
        - target: Ναι, ελάτε αύριο.
          meaning: Yes, come tomorrow.
        - target: Δυστυχώς δεν γίνεται.
          meaning: I’m afraid that isn’t possible.
