note: >-
  Banks open on weekday mornings until about two, and some counters need an appointment. Cash machines often charge foreign cards a fee;
  choose to be charged in euros. The post office is called ELTA, its letter boxes are yellow, and you usually take a numbered ticket to
  queue.
sections:
  Money:
    ask-cash-machine:
      intent: ask_cash_machine
      target: Πού είναι το πιο κοντινό μηχάνημα ανάληψης;
      english: Where’s the nearest cash machine?
      responses:
        - target: Στην πλατεία, έξω από την τράπεζα.
          meaning: In the square, outside the bank.
        - target: Το χωριό δεν έχει.
          meaning: The village doesn’t have one.
    take-number:
      speakerRole: staff
      target: Πήρατε αριθμό προτεραιότητας;
      english: Have you taken a queue number?
      responses:
        - target: Ναι, ορίστε.
          meaning: Yes, here you are.
        - target: Όχι, από πού παίρνω;
          meaning: No, where do I get one?
    exchange-money:
      intent: exchange_money
      target: Θα ήθελα να αλλάξω συνάλλαγμα.
      english: I’d like to change some money.
      responses:
        - target: Τι νόμισμα έχετε;
          meaning: What currency do you have?
          answers:
            - target: Λίρες Αγγλίας.
              english: Pounds sterling.
            - target: Δολάρια.
              english: Dollars.
        - target: Εδώ όχι, πηγαίνετε σε ανταλλακτήριο.
          meaning: Not here. Go to a bureau de change.
    ask-exchange-rate:
      intent: ask_exchange_rate
      target: Ποια είναι η ισοτιμία;
      english: What’s the exchange rate?
      responses:
        - target: Είναι στον πίνακα.
          meaning: It’s on the board.
        - target: Θα σας τη γράψω.
          meaning: I’ll write it down for you.
    ask-bank-fee:
      intent: ask_bank_fee
      target: Υπάρχει προμήθεια;
      english: Is there a fee?
      responses:
        - target: Ναι, τρία ευρώ.
          meaning: Yes, three euros.
        - target: Όχι, καμία.
          meaning: No, none.
    withdraw-cash:
      intent: withdraw_cash
      target: Θα ήθελα να κάνω ανάληψη.
      english: I’d like to withdraw some cash.
      responses:
        - target: Τι ποσό;
          meaning: How much?
          answers:
            - target: '{euros}.'
              english: '{euros}.'
              slots: {euros: euros=200}
            - target: Όσο επιτρέπεται.
              english: As much as is allowed.
        - target: Με ξένη κάρτα, μόνο από το μηχάνημα.
          meaning: With a foreign card, only from the machine.
    ask-smaller-notes:
      intent: ask_smaller_notes
      target: Μου το χαλάτε σε μικρότερα χαρτονομίσματα;
      english: Could you change this for smaller notes?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Δεν έχω ψιλά, δυστυχώς.
          meaning: I have no change, I’m afraid.
    collect-money-transfer:
      intent: collect_money_transfer
      target: Ήρθα να παραλάβω ένα έμβασμα.
      english: I’m here to collect a money transfer.
      responses:
        - target: Τον κωδικό και το διαβατήριο, παρακαλώ.
          meaning: The reference and your passport, please.
        - target: Δεν έχει έρθει ακόμα.
          meaning: It hasn’t arrived yet.
  Card problems:
    report-card-retained:
      intent: report_card_retained
      target: Το μηχάνημα κράτησε την κάρτα μου.
      english: The cash machine has kept my card.
      responses:
        - target: Πότε έγινε;
          meaning: When did it happen?
          answers:
            - target: Μόλις τώρα.
              english: Just now.
            - target: '{past_day}.'
              english: '{past_day}.'
              slots: {past_day: past_day=yesterday}
        - target: Δεν μπορούμε να σας τη δώσουμε, τηλεφωνήστε στην τράπεζά σας.
          meaning: We can’t hand it over. Call your bank.
    report-no-cash-dispensed:
      intent: report_no_cash_dispensed
      target: Το μηχάνημα δεν μου έβγαλε τα χρήματα.
      english: The cash machine didn’t give me my money.
      responses:
        - target: Τι ποσό ζητήσατε;
          meaning: How much did you ask for?
          answers:
            - target: '{euros}.'
              english: '{euros}.'
              slots: {euros: euros=200}
            - target: Δεν θυμάμαι.
              english: I don’t remember.
        - target: Δηλώστε το στη δική σας τράπεζα.
          meaning: Report it to your own bank.
    report-card-declined:
      intent: report_card_declined
      target: Η κάρτα μου δεν περνάει.
      english: My card isn’t working.
      responses:
        - target: Έχετε άλλη;
          meaning: Do you have another?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Δοκιμάστε ξανά με το πιν.
          meaning: Try again with your PIN.
    block-bank-card:
      intent: block_bank_card
      target: Πρέπει να μπλοκάρω την κάρτα μου.
      english: I need to block my card.
      responses:
        - target: Αυτό το κάνει μόνο η τράπεζά σας.
          meaning: Only your own bank can do that.
        - target: Πάρτε τους από το τηλέφωνό μας.
          meaning: Call them from our phone.
  Payments:
    report-wrong-change:
      intent: report_wrong_change
      target: Νομίζω ότι τα ρέστα είναι λάθος.
      english: I think the change is wrong.
      responses:
        - target: Έχετε δίκιο, ορίστε.
          meaning: You’re right, here you are.
        - target: Ας τα μετρήσουμε μαζί.
          meaning: Let’s count it together.
    report-double-charge:
      intent: report_double_charge
      target: Η κάρτα μου χρεώθηκε δύο φορές.
      english: My card has been charged twice.
      responses:
        - target: Ακυρώνω αμέσως τη μία χρέωση.
          meaning: I’ll cancel one charge right away.
        - target: Βλέπω μόνο μία, ρωτήστε την τράπεζά σας.
          meaning: I can only see one; ask your bank.
    ask-money-back:
      intent: ask_money_back
      target: Θα ήθελα τα χρήματά μου πίσω.
      english: I’d like my money back.
      responses:
        - target: Έχετε την απόδειξη;
          meaning: Do you have the receipt?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Δυστυχώς δεν κάνουμε επιστροφή χρημάτων.
          meaning: I’m afraid we don’t give refunds.
    ask-company-invoice:
      intent: ask_company_invoice
      target: Μου κόβετε τιμολόγιο στο όνομα της εταιρείας μου;
      english: Could I have an invoice in my company’s name?
      responses:
        - target: Βεβαίως, γράψτε μου τα στοιχεία της.
          meaning: Certainly, write down its details for me.
        - target: Θα σας το στείλουμε αργότερα.
          meaning: We’ll send it to you later.
  Post:
    ask-post-office:
      intent: ask_post_office
      target: Πού είναι το ταχυδρομείο;
      english: Where’s the post office?
      responses:
        - target: Στον επόμενο δρόμο, αριστερά.
          meaning: In the next street, on the left.
        - target: Τέτοια ώρα είναι κλειστό.
          meaning: It’s closed at this hour.
    buy-stamps:
      intent: buy_stamps
      target: '{stamp_count} εξωτερικού για καρτ ποστάλ, παρακαλώ.'
      english: '{stamp_count} for postcards abroad, please.'
      slots: {stamp_count: stamp_count}
      responses:
        - target: Πού θα τις στείλετε;
          meaning: Where are you sending them?
          answers:
            - target: '{to_country}.'
              english: '{to_country}.'
              slots: {to_country: to_country}
            - target: Στην Ευρώπη.
              english: To Europe.
        - target: Γραμματόσημα δεν έχουμε.
          meaning: We don’t have stamps.
    post-box:
      target: Πού έχει γραμματοκιβώτιο;
      english: Where is there a letter box?
      responses:
        - target: Το κίτρινο, ακριβώς απέξω.
          meaning: The yellow one, right outside.
        - target: Δώστε τα σε μένα.
          meaning: Give them to me.
    send-parcel:
      intent: send_parcel
      target: Θέλω να στείλω αυτό το δέμα {to_country}.
      english: I’d like to send this parcel {to_country}.
      slots: {to_country: to_country}
      responses:
        - target: Βάλτε το στη ζυγαριά.
          meaning: Put it on the scales.
        - target: Συμπληρώστε τη δήλωση για το τελωνείο.
          meaning: Fill in the customs declaration.
    parcel-contents:
      speakerRole: staff
      target: Τι περιέχει το δέμα;
      english: What’s in the parcel?
      responses:
        - target: Ρούχα και βιβλία.
          meaning: Clothes and books.
        - target: Δώρα που αξίζουν περίπου {euros}.
          meaning: Gifts worth about {euros}.
          slots: {euros: euros=50}
    ordinary-or-registered:
      speakerRole: staff
      target: Απλό ή συστημένο;
      english: Ordinary or registered?
      responses:
        - target: Απλό.
          meaning: Ordinary.
        - target: Συστημένο.
          meaning: Registered.
    ask-tracked-post:
      intent: ask_tracked_post
      target: Μπορώ να το στείλω με αριθμό παρακολούθησης;
      english: Can I send it with tracking?
      responses:
        - target: Ναι, ο αριθμός είναι στην απόδειξη.
          meaning: Yes, the number is on the receipt.
        - target: Μόνο με κούριερ.
          meaning: Only by courier.
    ask-delivery-time:
      intent: ask_delivery_time
      target: Σε πόσες μέρες θα φτάσει;
      english: How many days will it take?
      responses:
        - target: Σε δέκα περίπου.
          meaning: About ten.
        - target: Εξαρτάται από το τελωνείο.
          meaning: It depends on customs.
    buy-box:
      target: Πουλάτε κουτιά για δέματα;
      english: Do you sell boxes for parcels?
      responses:
        - target: Ναι, σε τρία μεγέθη.
          meaning: Yes, in three sizes.
        - target: Μόνο φακέλους.
          meaning: Only envelopes.
    ask-print-document:
      intent: ask_print_document
      target: Πού μπορώ να εκτυπώσω ένα έγγραφο;
      english: Where can I print a document?
      responses:
        - target: Στο βιβλιοπωλείο απέναντι.
          meaning: At the bookshop opposite.
        - target: Στείλτε το σε μένα με μέιλ.
          meaning: Email it to me.
