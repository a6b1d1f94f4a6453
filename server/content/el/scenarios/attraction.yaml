note: >-
  Bring ID for any child, student or disability reduction. Performances and open-air cinemas start late, often at nine or after, and films
  are usually in the original language with Greek subtitles. Ancient theatres have stone seats and do not allow high heels.
sections:
  Tickets:
    how-many-visitors:
      speakerRole: staff
      target: Πόσα άτομα είστε;
      english: How many of you are there?
      responses:
        - target: Είμαστε {group_size}.
          meaning: There are {group_size} of us.
          slots: {group_size: group_size}
        - target: Μόνο εγώ.
          meaning: Just me.
    buy-family-tickets:
      intent: buy_family_tickets
      target: Εισιτήρια για {adult_count} και {child_count}, παρακαλώ.
      english: Tickets for {adult_count} and {child_count}, please.
      slots: {adult_count: adult_count, child_count: child_count}
      responses:
        - target: Υπάρχει παιδί κάτω των πέντε;
          meaning: Is there a child under five?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
        - target: Σας συμφέρει το οικογενειακό.
          meaning: The family ticket is better value.
    ask-tickets-available:
      intent: ask_tickets_available
      target: Υπάρχουν ακόμα εισιτήρια;
      english: Are there any tickets left?
      responses:
        - target: Ναι, για πότε;
          meaning: Yes, for when?
          answers:
            - target: '{for_day}.'
              english: '{for_day}.'
              slots: {for_day: for_day}
            - target: Για τώρα.
              english: For now.
        - target: Έχουν εξαντληθεί.
          meaning: They’re sold out.
    ask-family-ticket:
      intent: ask_family_ticket
      target: Υπάρχει οικογενειακό εισιτήριο;
      english: Is there a family ticket?
      responses:
        - target: Ναι, τριάντα ευρώ.
          meaning: Yes, thirty euros.
        - target: Όχι, αλλά τα παιδιά έχουν μειωμένο.
          meaning: No, but children get a reduction.
    collect-booked-tickets:
      intent: collect_booked_tickets
      target: Ήρθα να παραλάβω τα εισιτήριά μου.
      english: I’m here to collect my tickets.
      responses:
        - target: Σε τι όνομα;
          meaning: In what name?
          answers:
            - target: Στο όνομα {name}.
              english: In the name of {name}.
              slots: {name: name}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
        - target: Δεν χρειάζεται, δείξτε τα στο κινητό.
          meaning: No need. Show them on your phone.
    ask-fast-track:
      intent: ask_fast_track
      target: Υπάρχει εισιτήριο για είσοδο χωρίς ουρά;
      english: Is there a fast-track ticket?
      responses:
        - target: Ναι, με πέντε ευρώ παραπάνω.
          meaning: Yes, for five euros more.
        - target: Όχι, η ουρά είναι μία για όλους.
          meaning: No, there’s one queue for everyone.
  Going in:
    ask-right-queue:
      intent: ask_right_queue
      target: Αυτή είναι η ουρά για την είσοδο;
      english: Is this the queue to get in?
      responses:
        - target: Ναι, εδώ.
          meaning: Yes, here.
        - target: Όχι, είναι για το ταμείο.
          meaning: No, it’s for the ticket office.
    bag-check:
      speakerRole: staff
      target: Ανοίξτε την τσάντα, παρακαλώ.
      english: Open your bag, please.
      responses:
        - target: Ορίστε.
          meaning: Here you are.
        - target: Έχω μόνο νερό και φάρμακα.
          meaning: I only have water and medicines.
    ask-height-limit:
      intent: ask_height_limit
      target: Υπάρχει όριο ύψους ή ηλικίας;
      english: Is there a height or age limit?
      responses:
        - target: Ναι, πάνω από ένα και είκοσι.
          meaning: Yes, over one metre twenty.
        - target: Όχι, αλλά τα μικρά θέλουν συνοδό.
          meaning: No, but small children need an adult.
    ask-bring-food:
      intent: ask_bring_food
      target: Μπορούμε να φέρουμε δικό μας φαγητό;
      english: Can we bring our own food?
      responses:
        - target: Ναι, στον υπαίθριο χώρο.
          meaning: Yes, in the outdoor area.
        - target: Μόνο νερό.
          meaning: Only water.
    ask-lift-to-top:
      intent: ask_lift_to_top
      target: Υπάρχει ασανσέρ ως την κορυφή;
      english: Is there a lift to the top?
      responses:
        - target: Ναι, στο βάθος.
          meaning: Yes, at the back.
        - target: Όχι, μόνο σκάλες.
          meaning: No, only stairs.
    ask-wheelchair-spaces:
      intent: ask_wheelchair_spaces
      target: Έχετε θέσεις για αναπηρικά αμαξίδια;
      english: Do you have wheelchair spaces?
      responses:
        - target: Ναι, μπροστά, μαζί με τον συνοδό.
          meaning: Yes, at the front, with a companion.
        - target: Μόνο με κράτηση.
          meaning: Only if booked.
    ask-hearing-loop:
      intent: ask_hearing_loop
      target: Υπάρχει σύστημα για ακουστικά βαρηκοΐας;
      english: Is there a hearing loop?
      responses:
        - target: Ναι, στις πρώτες σειρές.
          meaning: Yes, in the front rows.
        - target: Δυστυχώς όχι.
          meaning: Unfortunately not.
  Shows:
    ask-show-start:
      intent: ask_show_start
      target: Τι ώρα αρχίζει;
      english: What time does it start?
      responses:
        - target: Στις εννιά ακριβώς.
          meaning: At nine sharp.
        - target: Έχει ήδη αρχίσει.
          meaning: It’s already started.
    ask-show-end:
      intent: ask_show_end
      target: Τι ώρα τελειώνει;
      english: What time does it finish?
      responses:
        - target: Γύρω στις έντεκα.
          meaning: Around eleven.
        - target: Λίγο πριν τα μεσάνυχτα.
          meaning: Just before midnight.
    ask-find-seat:
      intent: ask_find_seat
      target: Πού είναι αυτές οι θέσεις;
      english: Where are these seats?
      responses:
        - target: Στο πάνω διάζωμα, αριστερά.
          meaning: In the upper tier, on the left.
        - target: Δεν είναι αριθμημένες.
          meaning: They aren’t numbered.
    surtitles:
      target: Έχει αγγλικούς υπέρτιτλους;
      english: Are there English surtitles?
      responses:
        - target: Ναι, στις οθόνες στο πλάι.
          meaning: Yes, on the screens at the side.
        - target: Όχι, μόνο ελληνικά.
          meaning: No, Greek only.
    dubbed:
      target: Η ταινία είναι με υπότιτλους ή μεταγλωττισμένη;
      english: Is the film subtitled or dubbed?
      responses:
        - target: Στα αγγλικά, με ελληνικούς υπότιτλους.
          meaning: In English, with Greek subtitles.
        - target: Μεταγλωττισμένη στα ελληνικά.
          meaning: Dubbed into Greek.
    wait-for-interval:
      speakerRole: staff
      target: Άρχισε, θα μπείτε στο διάλειμμα.
      english: It’s started. You’ll go in at the interval.
      responses:
        - target: Σε πόση ώρα είναι;
          meaning: How soon is that?
        - target: Εντάξει.
          meaning: All right.
    ask-feeding-time:
      intent: ask_feeding_time
      target: Τι ώρα ταΐζετε τα ζώα;
      english: When are the animals fed?
      responses:
        - target: Στις δώδεκα.
          meaning: At twelve.
        - target: Για σήμερα τελειώσαμε.
          meaning: We’ve finished for today.
  Facilities:
    ask-quiet-space:
      intent: ask_quiet_space
      target: Υπάρχει κάποιο ήσυχο μέρος για ένα διάλειμμα;
      english: Is there somewhere quiet to take a break?
      responses:
        - target: Ελάτε να σας δείξω.
          meaning: Come, I’ll show you.
        - target: Μόνο έξω, στον κήπο.
          meaning: Only outside, in the garden.
    ask-gift-shop:
      intent: ask_gift_shop
      target: Πού είναι το κατάστημα με τα αναμνηστικά;
      english: Where’s the gift shop?
      responses:
        - target: Δίπλα στην έξοδο.
          meaning: Next to the exit.
        - target: Σήμερα είναι κλειστό.
          meaning: It’s closed today.
    ask-first-aid:
      intent: ask_first_aid
      target: Πού είναι ο σταθμός πρώτων βοηθειών;
      english: Where’s the first aid point?
      responses:
        - target: Στην είσοδο, ελάτε μαζί μου.
          meaning: At the entrance. Come with me.
        - target: Μείνετε εδώ, θα φωνάξω κάποιον.
          meaning: Stay here. I’ll call someone.
    ask-changing-rooms:
      intent: ask_changing_rooms
      target: Πού είναι τα αποδυτήρια;
      english: Where are the changing rooms?
      responses:
        - target: Στο βάθος δεξιά.
          meaning: At the back, on the right.
        - target: Ελάτε να σας δείξω.
          meaning: Come, I’ll show you.
    ask-bath-rules:
      intent: ask_bath_rules
      target: Εδώ μέσα φοράμε μαγιό;
      english: Do I wear a swimsuit in here?
      responses:
        - target: Ναι, το μαγιό είναι υποχρεωτικό.
          meaning: Yes, a swimsuit is compulsory.
        - target: Αρκεί μια πετσέτα.
          meaning: A towel is enough.
