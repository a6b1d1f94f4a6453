note: >-
  In summer walk early, with a hat and more water than you expect to need; paths are stony and have little shade. Forests and gorges can be
  closed on days of high fire risk, heat or rain. Never light a fire, keep your distance from sheepdogs, and call 112 if you are in trouble.
sections:
  Sights:
    ask-free-entry:
      intent: ask_free_entry
      target: Είναι ελεύθερη η είσοδος;
      english: Is it free to go in?
      responses:
        - target: Ναι, περάστε.
          meaning: Yes, go in.
        - target: Όχι, έχει εισιτήριο.
          meaning: No, you need a ticket.
    ask-best-view:
      intent: ask_best_view
      target: Από πού έχει την καλύτερη θέα;
      english: Where’s the best view?
      responses:
        - target: Από το εκκλησάκι στην κορυφή.
          meaning: From the chapel at the top.
        - target: Λίγο πιο πέρα, μετά τη στροφή.
          meaning: A little further, past the bend.
    ask-take-our-photo:
      intent: ask_take_our_photo
      target: Μας βγάζετε μια φωτογραφία;
      english: Could you take a photo of us?
      responses:
        - target: Ναι, χαμογελάστε!
          meaning: Yes, smile!
        - target: Να βγάλω άλλη μία;
          meaning: Shall I take another?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    ask-sunset-time:
      intent: ask_sunset_time
      target: Τι ώρα δύει ο ήλιος;
      english: What time is sunset?
      responses:
        - target: Γύρω στις οχτώ και μισή.
          meaning: Around half past eight.
        - target: Σε λίγο, βιαστείτε.
          meaning: Soon. Hurry.
    ask-monument:
      intent: ask_monument
      target: Τι είναι αυτό το μνημείο;
      english: What is this monument?
      responses:
        - target: Είναι για τους πεσόντες στον πόλεμο.
          meaning: It’s for the war dead.
        - target: Το γράφει η πινακίδα.
          meaning: It says on the sign.
    ask-drone:
      intent: ask_drone
      target: Επιτρέπεται να πετάξω ντρόουν εδώ;
      english: May I fly a drone here?
      responses:
        - target: Μόνο με άδεια.
          meaning: Only with a permit.
        - target: Όχι, απαγορεύεται.
          meaning: No, it’s forbidden.
    away-from-edge:
      speakerRole: staff
      target: Μην πλησιάζετε στην άκρη!
      english: Keep away from the edge!
      responses:
        - target: Συγγνώμη, κάνω πίσω.
          meaning: Sorry, I’ll step back.
        - target: Μέχρι πού μπορώ να πάω;
          meaning: How far can I go?
  Paths:
    fire-risk:
      speakerRole: staff
      target: Σήμερα είναι κλειστά λόγω κινδύνου πυρκαγιάς.
      english: It’s closed today because of the fire risk.
      responses:
        - target: Αύριο θα είναι ανοιχτά;
          meaning: Will it be open tomorrow?
        - target: Εντάξει, γυρίζουμε πίσω.
          meaning: All right, we’ll turn back.
    enough-water:
      speakerRole: staff
      target: Έχετε αρκετό νερό μαζί σας;
      english: Do you have enough water with you?
      responses:
        - target: Ναι, έχουμε.
          meaning: Yes, we do.
        - target: Όχι, πού θα βρούμε;
          meaning: No, where can we get some?
    ask-trail-start:
      intent: ask_trail_start
      target: Από πού ξεκινάει το μονοπάτι;
      english: Where does the path start?
      responses:
        - target: Πίσω από την εκκλησία.
          meaning: Behind the church.
        - target: Από την πινακίδα, ακολουθήστε τα σημάδια.
          meaning: At the sign. Follow the markers.
    ask-trail-difficulty:
      intent: ask_trail_difficulty
      target: Είναι δύσκολη η διαδρομή;
      english: Is it a difficult walk?
      responses:
        - target: Όχι, είναι εύκολη.
          meaning: No, it’s easy.
        - target: Είναι απότομη, θέλει καλά παπούτσια.
          meaning: It’s steep. You need good shoes.
    ask-trail-length:
      intent: ask_trail_length
      target: Πόση ώρα περπάτημα είναι;
      english: How long is the walk?
      responses:
        - target: Σαράντα λεπτά ως πάνω.
          meaning: Forty minutes to the top.
        - target: Τρεις ώρες με την επιστροφή.
          meaning: Three hours there and back.
    ask-path-accessible:
      intent: ask_path_accessible
      target: Περνάει αναπηρικό αμαξίδιο ή παιδικό καρότσι από το μονοπάτι;
      english: Is the path suitable for a wheelchair or a pushchair?
      responses:
        - target: Ναι, είναι στρωμένο.
          meaning: Yes, it’s paved.
        - target: Όχι, έχει πέτρες και σκαλιά.
          meaning: No, there are stones and steps.
    ask-refill-water:
      intent: ask_refill_water
      target: Πού μπορώ να γεμίσω το μπουκάλι μου;
      english: Where can I fill my bottle?
      responses:
        - target: Έχει βρύση με πόσιμο νερό πιο κάτω.
          meaning: There’s a drinking tap further on.
        - target: Πουθενά, πρέπει να αγοράσετε.
          meaning: Nowhere. You’ll have to buy some.
    sheepdogs:
      target: Έχει τσοπανόσκυλα στη διαδρομή;
      english: Are there sheepdogs on the route?
      responses:
        - target: Ναι, μην πλησιάσετε τα κοπάδια.
          meaning: Yes, keep away from the flocks.
        - target: Όχι αυτή την εποχή.
          meaning: Not at this time of year.
    need-rescue-outdoors:
      intent: need_rescue_outdoors
      target: Έχουμε εγκλωβιστεί και χρειαζόμαστε διάσωση.
      english: We’re stuck and need rescuing.
      responses:
        - target: Μείνετε εκεί. Πόσοι είστε;
          meaning: Stay there. How many of you are there?
          answers:
            - target: Είμαστε {group_size}.
              english: There are {group_size} of us.
              slots: {group_size: group_size=2}
            - target: Μόνο εγώ.
              english: Just me.
        - target: Υπάρχει τραυματίας;
          meaning: Is anyone hurt?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
    ask-easy-route:
      intent: ask_easy_route
      target: Ποιες διαδρομές είναι εύκολες;
      english: Which routes are easy?
      responses:
        - target: Σας δείχνω στον χάρτη.
          meaning: I’ll show you on the map.
        - target: Εδώ είναι όλες δύσκολες.
          meaning: They’re all difficult here.
    ask-restrain-dog:
      intent: ask_restrain_dog
      target: Κρατήστε τον σκύλο σας, παρακαλώ.
      english: Please hold on to your dog.
      responses:
        - target: Τον κρατάω, περάστε.
          meaning: I’ve got him; go past.
        - target: Δεν είναι δικός μου, είναι αδέσποτος.
          meaning: He isn’t mine; he’s a stray.
  Taking a break:
    ask-shade-seat:
      intent: ask_shade_seat
      target: Υπάρχει κάπου να καθίσουμε στη σκιά;
      english: Is there somewhere to sit in the shade?
      responses:
        - target: Έχει παγκάκια κάτω από τον πλάτανο.
          meaning: There are benches under the plane tree.
        - target: Μόνο στην καντίνα.
          meaning: Only at the snack van.
    ask-picnic:
      intent: ask_picnic
      target: Μπορούμε να κάνουμε πικνίκ εδώ;
      english: Can we have a picnic here?
      responses:
        - target: Ναι, αλλά μην ανάψετε φωτιά.
          meaning: Yes, but don’t light a fire.
        - target: Όχι μέσα στον χώρο.
          meaning: Not inside the site.
    ask-dogs-allowed:
      intent: ask_dogs_allowed
      target: Επιτρέπονται τα σκυλιά;
      english: Are dogs allowed?
      responses:
        - target: Ναι, με λουρί.
          meaning: Yes, on a lead.
        - target: Μόνο οι σκύλοι βοήθειας.
          meaning: Only assistance dogs.
    ask-playground:
      intent: ask_playground
      target: Υπάρχει παιδική χαρά;
      english: Is there a playground?
      responses:
        - target: Ναι, κοντά στην είσοδο.
          meaning: Yes, near the entrance.
        - target: Εδώ όχι, έχει μία στην πλατεία.
          meaning: Not here. There’s one in the square.
    ask-safe-to-swim:
      intent: ask_safe_to_swim
      target: Είναι ασφαλές το κολύμπι εδώ;
      english: Is it safe to swim here?
      responses:
        - target: Σήμερα ναι, κοντά στην ακτή.
          meaning: Today, yes, close to the shore.
        - target: Όχι, έχει ρεύματα.
          meaning: No, there are currents.
    hire-sun-loungers:
      intent: hire_sun_loungers
      target: '{lounger_count} και μία ομπρέλα, παρακαλώ.'
      english: '{lounger_count} and a parasol, please.'
      slots: {lounger_count: lounger_count}
      responses:
        - target: Καθίστε όπου θέλετε.
          meaning: Sit wherever you like.
        - target: Είναι όλες πιασμένες.
          meaning: They’re all taken.
  Sports:
    ask-equipment-hire:
      intent: ask_equipment_hire
      target: Μπορώ να νοικιάσω εξοπλισμό εδώ;
      english: Can I hire the equipment here?
      responses:
        - target: Ναι, εδώ είναι οι τιμές.
          meaning: Yes, here are the prices.
        - target: Δυστυχώς δεν νοικιάζουμε.
          meaning: I’m afraid we don’t hire things out.
    ask-beginner-suitable:
      intent: ask_beginner_suitable
      target: Είναι κατάλληλο για αρχάριους;
      english: Is it suitable for beginners?
      responses:
        - target: Ναι, είναι εύκολο.
          meaning: Yes, it’s easy.
        - target: Όχι, χρειάζεται εμπειρία.
          meaning: No, you need experience.
    ask-lesson-in-english:
      intent: ask_lesson_in_english
      target: Μπορώ να κλείσω μάθημα στα αγγλικά;
      english: Can I book a lesson in English?
      responses:
        - target: Βεβαίως, για πότε;
          meaning: Certainly, for when?
          answers:
            - target: '{for_day}.'
              english: '{for_day}.'
              slots: {for_day: for_day}
            - target: Δεν έχω προτίμηση.
              english: I have no preference.
        - target: Δυστυχώς μόνο στα ελληνικά.
          meaning: Only in Greek, I’m afraid.
    ask-bigger-boots:
      intent: ask_bigger_boots
      target: Αυτές οι μπότες με στενεύουν πολύ.
      english: These boots are too tight.
      responses:
        - target: Σας φέρνω ένα νούμερο μεγαλύτερο.
          meaning: I’ll bring you the next size up.
        - target: Ας τις χαλαρώσουμε λίγο.
          meaning: Let’s loosen them a little.
    ask-borrow-bike-pump:
      intent: ask_borrow_bike_pump
      target: Έπαθα λάστιχο με το ποδήλατο. Έχετε τρόμπα;
      english: My bike has a flat tyre. Do you have a pump?
      responses:
        - target: Ναι, ορίστε.
          meaning: Yes, here you are.
        - target: Όχι, ρωτήστε στο βενζινάδικο.
          meaning: No, ask at the petrol station.
