note: >-
  A prepaid SIM is a “kartokinitó”, and it must be registered in your name, so take your passport to a network’s own shop. Check that the
  data works before you leave. Near Turkey and Albania, and on ships, your phone can join a network with much higher charges.
sections:
  SIM and data:
    buy-sim-card:
      intent: buy_sim_card
      target: Θα ήθελα μια κάρτα σιμ για καρτοκινητό.
      english: I’d like a prepaid SIM card.
      responses:
        - target: Το διαβατήριό σας, παρακαλώ.
          meaning: Your passport, please.
        - target: Για πόσο καιρό;
          meaning: For how long?
          answers:
            - target: Για {duration}.
              english: For {duration}.
              slots: {duration: duration}
            - target: Δεν ξέρω ακόμα.
              english: I don’t know yet.
    calls-or-data:
      speakerRole: staff
      target: Θέλετε και ομιλία ή μόνο ίντερνετ;
      english: Do you want calls too, or just data?
      responses:
        - target: Μόνο ίντερνετ.
          meaning: Just data.
        - target: Και τα δύο.
          meaning: Both.
    ask-esim:
      intent: ask_esim
      target: Πουλάτε ι σιμ, δηλαδή ψηφιακή κάρτα;
      english: Do you sell eSIMs, the digital kind?
      responses:
        - target: Ναι, αν την υποστηρίζει το κινητό σας.
          meaning: Yes, if your phone supports it.
        - target: Μόνο κανονικές κάρτες.
          meaning: Only physical cards.
    ask-data-plan:
      intent: ask_data_plan
      target: Χρειάζομαι ίντερνετ για {duration}.
      english: I need data for {duration}.
      slots: {duration: duration=two_weeks}
      responses:
        - target: Έχουμε πακέτο με απεριόριστα δεδομένα.
          meaning: We have a bundle with unlimited data.
        - target: Πόσα γίγα θέλετε;
          meaning: How many gigabytes do you want?
          answers:
            - target: Περίπου {number}.
              english: About {number}.
              slots: {number: number=20}
            - target: Απεριόριστα.
              english: Unlimited.
    ask-data-allowance:
      intent: ask_data_allowance
      target: Πόσα γίγα περιλαμβάνει;
      english: How much data is included?
      responses:
        - target: Είκοσι γίγα.
          meaning: Twenty gigabytes.
        - target: Απεριόριστα.
          meaning: It’s unlimited.
    ask-roaming:
      intent: ask_roaming
      target: Δουλεύει και στο εξωτερικό;
      english: Does it work abroad?
      responses:
        - target: Ναι, στην Ευρωπαϊκή Ένωση, με όριο.
          meaning: Yes, in the EU, with a limit.
        - target: Το πακέτο ισχύει μόνο στην Ελλάδα.
          meaning: The bundle is only valid in Greece.
    island-signal:
      target: Έχει καλό σήμα στα νησιά;
      english: Is the signal good on the islands?
      responses:
        - target: Ναι, σχεδόν παντού.
          meaning: Yes, almost everywhere.
        - target: Όχι στις απόμερες παραλίες.
          meaning: Not on remote beaches.
    ask-sim-id-needed:
      intent: ask_sim_id_needed
      target: Χρειάζεστε το διαβατήριό μου;
      english: Do you need my passport?
      responses:
        - target: Ναι, είναι υποχρεωτικό.
          meaning: Yes, it’s compulsory.
        - target: Όχι για την ανανέωση.
          meaning: Not for a top-up.
    ask-sim-setup:
      intent: ask_sim_setup
      target: Μπορείτε να μου την ενεργοποιήσετε;
      english: Could you set it up for me?
      responses:
        - target: Ναι, ξεκλειδώστε το κινητό.
          meaning: Yes, unlock your phone.
        - target: Θα ενεργοποιηθεί μόνη της σε λίγο.
          meaning: It’ll activate by itself shortly.
    ask-own-number:
      intent: ask_own_number
      target: Ποιος είναι ο νέος μου αριθμός;
      english: What’s my new number?
      responses:
        - target: Είναι πάνω στη συσκευασία.
          meaning: It’s on the packet.
        - target: Θα σας τον γράψω.
          meaning: I’ll write it down for you.
    top-up-phone:
      intent: top_up_phone
      target: Θέλω να βάλω χρήματα στο καρτοκινητό μου.
      english: I’d like to top up my phone.
      responses:
        - target: Πόσα;
          meaning: How much?
          answers:
            - target: '{euros}.'
              english: '{euros}.'
              slots: {euros: euros=15}
            - target: Το μικρότερο ποσό.
              english: The smallest amount.
        - target: Πείτε μου τον αριθμό.
          meaning: Tell me the number.
    report-no-data:
      intent: report_no_data
      target: Δεν δουλεύουν τα δεδομένα στο κινητό μου.
      english: My mobile data isn’t working.
      responses:
        - target: Κάντε μια επανεκκίνηση.
          meaning: Restart it.
        - target: Σας τελείωσε το πακέτο.
          meaning: Your bundle has run out.
  Accessories:
    which-model:
      speakerRole: staff
      target: Τι κινητό έχετε;
      english: What phone do you have?
      responses:
        - target: Αυτό εδώ.
          meaning: This one here.
        - target: Δεν ξέρω το μοντέλο.
          meaning: I don’t know the model.
    buy-charger:
      intent: buy_charger
      target: Χρειάζομαι φορτιστή για αυτό το κινητό.
      english: I need a charger for this phone.
      responses:
        - target: Θέλετε και καλώδιο;
          meaning: Do you want a cable too?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
        - target: Δυστυχώς μας τελείωσε.
          meaning: I’m afraid we’ve run out.
    buy-plug-adapter:
      intent: buy_plug_adapter
      target: Πουλάτε αντάπτορες για πρίζα;
      english: Do you sell plug adapters?
      responses:
        - target: Για τι φις;
          meaning: For what kind of plug?
          answers:
            - target: Αγγλικό.
              english: British.
            - target: Αμερικάνικο.
              english: American.
            - target: Αυτό εδώ.
              english: This one here.
        - target: Θα βρείτε σε κατάστημα με ηλεκτρικά είδη.
          meaning: You’ll find them at an electrical shop.
    buy-power-bank:
      intent: buy_power_bank
      target: Πουλάτε φορητές μπαταρίες;
      english: Do you sell power banks?
      responses:
        - target: Ελάτε να σας δείξω.
          meaning: Come, I’ll show you.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
    waterproof-case:
      target: Έχετε αδιάβροχη θήκη για τη θάλασσα;
      english: Do you have a waterproof case for the sea?
      responses:
        - target: Ναι, ορίστε.
          meaning: Yes, here you are.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
  Repairs:
    got-wet:
      speakerRole: staff
      target: Μήπως βράχηκε;
      english: Did it get wet?
      responses:
        - target: Ναι, έπεσε στη θάλασσα.
          meaning: Yes, it fell in the sea.
        - target: Όχι.
          meaning: No.
    report-broken-screen:
      intent: report_broken_screen
      target: Μπορείτε να φτιάξετε μια σπασμένη οθόνη;
      english: Can you fix a broken screen?
      responses:
        - target: Ναι, σήμερα κιόλας.
          meaning: Yes, this very day.
        - target: Πρέπει να παραγγείλω το ανταλλακτικό.
          meaning: I’d have to order the part.
    report-phone-dead:
      intent: report_phone_dead
      target: Το κινητό μου δεν ανοίγει.
      english: My phone won’t turn on.
      responses:
        - target: Αφήστε το να το κοιτάξω.
          meaning: Leave it and I’ll have a look.
        - target: Μάλλον θέλει μπαταρία.
          meaning: It probably needs a battery.
    ask-repair-cost:
      intent: ask_repair_cost
      target: Πόσο θα κοστίσει η επισκευή;
      english: How much will the repair cost?
      responses:
        - target: Γύρω στα ογδόντα ευρώ.
          meaning: Around eighty euros.
        - target: Θα σας πω αφού το ανοίξω.
          meaning: I’ll tell you once I’ve opened it.
    ask-repair-ready:
      intent: ask_repair_ready
      target: Πότε θα είναι έτοιμο;
      english: When will it be ready?
      responses:
        - target: Σήμερα στις εφτά.
          meaning: Today at seven.
        - target: Σε δύο με τρεις μέρες.
          meaning: In two to three days.
