note: >-
  Say “Kaliméra” at the desk and bring ID for any reduction. Many state museums close on Tuesdays and keep shorter hours in winter. Do not
  use flash or strike poses with statues, and cover shoulders and knees in churches and monasteries.
sections:
  Tickets:
    two:
      intent: buy_museum_tickets
      target: '{full_ticket_count}, παρακαλώ.'
      english: '{full_ticket_count}, please.'
      slots: {full_ticket_count: full_ticket_count}
      responses:
        - target: Μόνο για τη μόνιμη συλλογή;
          meaning: Just for the permanent collection?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Και για την περιοδική έκθεση.
              english: For the temporary exhibition too.
        - target: Σήμερα η είσοδος είναι δωρεάν.
          meaning: Entry is free today.
    online:
      intent: state_online_booking
      target: Έχω βγάλει εισιτήριο ηλεκτρονικά.
      english: I’ve bought a ticket online.
      responses:
        - target: Περάστε κατευθείαν στην είσοδο.
          meaning: Go straight to the entrance.
        - target: Είναι για αργότερα, περιμένετε λίγο.
          meaning: It’s for later. Wait a little.
    temporary:
      target: Περιλαμβάνει και την περιοδική έκθεση;
      english: Does it include the temporary exhibition?
      responses:
        - target: Ναι, τα πάντα.
          meaning: Yes, everything.
        - target: Όχι, έχει ξεχωριστό εισιτήριο.
          meaning: No, that has a separate ticket.
    closing:
      answerInput: time
      target: Τι ώρα κλείνει το μουσείο;
      english: What time does the museum close?
      responses:
        - target: Στις τρεις και μισή.
          meaning: At half past three.
        - target: Στις οχτώ, αλλά το ταμείο νωρίτερα.
          meaning: At eight, but the ticket desk closes earlier.
    closed-day:
      target: Ποια μέρα είστε κλειστά;
      english: Which day are you closed?
      responses:
        - target: Την Τρίτη.
          meaning: On Tuesdays.
        - target: Μόνο στις μεγάλες αργίες.
          meaning: Only on major holidays.
    re-entry:
      target: Μπορώ να βγω και να ξαναμπώ;
      english: Can I go out and come back in?
      responses:
        - target: Ναι, κρατήστε το εισιτήριο.
          meaning: Yes, keep your ticket.
        - target: Όχι, ισχύει για μία είσοδο.
          meaning: No, it’s valid for one entry.
    ask-last-entry:
      intent: ask_last_entry
      target: Τι ώρα είναι η τελευταία είσοδος;
      english: When is last entry?
      responses:
        - target: Στις τρεις.
          meaning: At three.
        - target: Είκοσι λεπτά πριν κλείσουμε.
          meaning: Twenty minutes before we close.
  Reductions:
    age:
      speakerRole: staff
      target: Είναι κανείς κάτω από είκοσι πέντε;
      english: Is anyone under twenty-five?
      responses:
        - target: Ναι, τα δύο παιδιά.
          meaning: Yes, the two children.
        - target: Όχι, κανείς.
          meaning: No, nobody.
    country:
      speakerRole: staff
      target: Από ποια χώρα είστε;
      english: Which country are you from?
      responses:
        - target: Από τη Βρετανία.
          meaning: From Britain.
        - target: '{from_country}.'
          meaning: '{from_country}.'
          slots: {from_country: from_country=ireland}
    student:
      intent: ask_student_discount
      target: Έχετε φοιτητικό εισιτήριο;
      english: Do you have a student ticket?
      responses:
        - target: Ναι, με το πάσο σας.
          meaning: Yes, with your student card.
        - target: Εξαρτάται από την ηλικία και τη χώρα.
          meaning: It depends on your age and country.
    senior:
      intent: ask_senior_discount
      target: Υπάρχει μειωμένο για άνω των εξήντα πέντε;
      english: Is there a reduction for over sixty-fives?
      responses:
        - target: Ναι, με ταυτότητα.
          meaning: Yes, with ID.
        - target: Μόνο για πολίτες της Ευρωπαϊκής Ένωσης.
          meaning: Only for EU citizens.
    free-day:
      target: Υπάρχει μέρα με ελεύθερη είσοδο;
      english: Is there a day with free entry?
      responses:
        - target: Κάποιες Κυριακές τον χειμώνα.
          meaning: Some Sundays in winter.
        - target: Όχι σε εμάς.
          meaning: Not here.
    ask-children-free:
      intent: ask_children_free
      target: Τα παιδιά μπαίνουν δωρεάν;
      english: Do children get in free?
      responses:
        - target: Ναι, με ταυτότητα ή διαβατήριο.
          meaning: Yes, with an ID card or passport.
        - target: Πληρώνουν μειωμένο.
          meaning: They pay a reduced price.
    ask-companion-free:
      intent: ask_companion_free
      target: Πληρώνει ο συνοδός ατόμου με αναπηρία;
      english: Does a disabled visitor’s companion pay?
      responses:
        - target: Όχι, αρκεί η κάρτα αναπηρίας.
          meaning: No, the disability card is enough.
        - target: Πληρώνει μειωμένο.
          meaning: They pay a reduced price.
  Getting started:
    backpack:
      speakerRole: staff
      target: Το σακίδιο πρέπει να μείνει στο βεστιάριο.
      english: Your rucksack must stay in the cloakroom.
      responses:
        - target: Εντάξει, πού είναι;
          meaning: All right, where is it?
        - target: Έχω φάρμακα μέσα.
          meaning: I have medicines in it.
    plan:
      target: Μου δίνετε ένα σχεδιάγραμμα;
      english: Could I have a floor plan?
      responses:
        - target: Ορίστε, είναι δωρεάν.
          meaning: Here, it’s free.
        - target: Τελείωσαν, έχει ένα στον τοίχο.
          meaning: We’ve run out. There’s one on the wall.
    start:
      target: Από πού ξεκινάει η έκθεση;
      english: Where does the exhibition start?
      responses:
        - target: Από αριστερά, με τα προϊστορικά.
          meaning: On the left, with prehistory.
        - target: Από τον πάνω όροφο.
          meaning: On the top floor.
    time:
      answerInput: number
      target: Πόση ώρα χρειάζεται για όλο το μουσείο;
      english: How long does the whole museum take?
      responses:
        - target: Υπολογίστε δύο ώρες.
          meaning: Allow two hours.
        - target: Είναι μικρό, μισή ώρα.
          meaning: It’s small. Half an hour.
    highlight:
      intent: ask_museum_highlights
      target: Τι δεν πρέπει να χάσω;
      english: What shouldn’t I miss?
      responses:
        - target: Τα χάλκινα αγάλματα.
          meaning: The bronze statues.
        - target: Την τελευταία αίθουσα, οπωσδήποτε.
          meaning: The last room, without fail.
    access:
      target: Είναι προσβάσιμοι όλοι οι όροφοι;
      english: Are all the floors accessible?
      responses:
        - target: Ναι, με το ασανσέρ.
          meaning: Yes, by lift.
        - target: Μόνο το ισόγειο.
          meaning: Only the ground floor.
    children:
      target: Έχετε δραστηριότητες για παιδιά;
      english: Do you have activities for children?
      responses:
        - target: Ένα φυλλάδιο με παιχνίδια.
          meaning: A leaflet with games.
        - target: Μόνο τα Σαββατοκύριακα.
          meaning: Only at weekends.
    ask-cloakroom:
      intent: ask_cloakroom
      target: Πού είναι το βεστιάριο;
      english: Where’s the cloakroom?
      responses:
        - target: Δίπλα στην είσοδο.
          meaning: Next to the entrance.
        - target: Δεν έχουμε, αφήστε τα εδώ.
          meaning: There isn’t one. Leave your things here.
    ask-step-free-route:
      intent: ask_step_free_route
      target: Υπάρχει διαδρομή χωρίς σκαλιά;
      english: Is there a step-free route?
      responses:
        - target: Ναι, με ράμπες και ασανσέρ.
          meaning: Yes, with ramps and a lift.
        - target: Μόνο στο ισόγειο.
          meaning: Only on the ground floor.
    ask-borrow-wheelchair:
      intent: ask_borrow_wheelchair
      target: Μπορώ να δανειστώ αναπηρικό αμαξίδιο;
      english: Can I borrow a wheelchair?
      responses:
        - target: Ναι, αφήνετε μια ταυτότητα.
          meaning: Yes, you leave some ID.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
  Guides and tours:
    audio:
      intent: ask_audio_guide
      target: Έχετε ακουστική ξενάγηση στα αγγλικά;
      english: Do you have an audio guide in English?
      responses:
        - target: Ναι, με πέντε ευρώ.
          meaning: Yes, for five euros.
        - target: Υπάρχει εφαρμογή για το κινητό.
          meaning: There’s a phone app.
    tour:
      answerInput: time
      target: Πότε είναι η επόμενη ξενάγηση;
      english: When is the next guided tour?
      responses:
        - target: Στις δώδεκα, από εδώ.
          meaning: At twelve, from here.
        - target: Γίνονται μόνο με ραντεβού.
          meaning: They’re by appointment only.
    ask-guided-tour-time:
      intent: ask_guided_tour_time
      target: Πότε είναι η επόμενη ξενάγηση στα αγγλικά;
      english: When’s the next tour in English?
      responses:
        - target: Στις έντεκα και μισή.
          meaning: At half past eleven.
        - target: Σήμερα γίνονται μόνο στα ελληνικά.
          meaning: Today they’re only in Greek.
  In the galleries:
    photos:
      intent: ask_photos_allowed
      target: Επιτρέπονται οι φωτογραφίες;
      english: Is photography allowed?
      responses:
        - target: Ναι, χωρίς φλας.
          meaning: Yes, without flash.
        - target: Όχι σε αυτή την αίθουσα.
          meaning: Not in this room.
    no-touch:
      speakerRole: staff
      target: Μην αγγίζετε, παρακαλώ.
      english: Please don’t touch.
      responses:
        - target: Συγγνώμη, έχετε δίκιο.
          meaning: Sorry, you’re right.
        - target: Μέχρι πού μπορώ να πλησιάσω;
          meaning: How close may I go?
    no-posing:
      speakerRole: staff
      target: Δεν επιτρέπονται πόζες με τα αγάλματα.
      english: Posing with the statues isn’t allowed.
      responses:
        - target: Συγγνώμη, δεν το ήξερα.
          meaning: Sorry, I didn’t know.
        - target: Το άγαλμα μόνο του επιτρέπεται;
          meaning: Is the statue on its own allowed?
    original:
      target: Είναι το πρωτότυπο ή αντίγραφο;
      english: Is it the original or a copy?
      responses:
        - target: Το πρωτότυπο.
          meaning: The original.
        - target: Ρωμαϊκό αντίγραφο.
          meaning: A Roman copy.
    period:
      target: Ποιας εποχής είναι;
      english: What period is it from?
      responses:
        - target: Του πέμπτου αιώνα προ Χριστού.
          meaning: The fifth century BC.
        - target: Είναι βυζαντινό.
          meaning: It’s Byzantine.
    found:
      target: Πού βρέθηκε αυτό;
      english: Where was this found?
      responses:
        - target: Σε έναν τάφο εδώ κοντά.
          meaning: In a tomb near here.
        - target: Στη θάλασσα, σε ναυάγιο.
          meaning: In the sea, in a shipwreck.
    depicts:
      target: Ποιον παριστάνει;
      english: Who does it depict?
      responses:
        - target: Τον Απόλλωνα.
          meaning: Apollo.
        - target: Δεν ξέρουμε με σιγουριά.
          meaning: We don’t know for certain.
    use:
      target: Σε τι χρησίμευε;
      english: What was it used for?
      responses:
        - target: Εκεί φύλαγαν το λάδι.
          meaning: They stored oil in it.
        - target: Ήταν αφιέρωμα στους θεούς.
          meaning: It was an offering to the gods.
    inscription:
      target: Τι γράφει η επιγραφή;
      english: What does the inscription say?
      responses:
        - target: Το όνομα του γλύπτη.
          meaning: The sculptor’s name.
        - target: Έχει μετάφραση από κάτω.
          meaning: There’s a translation underneath.
    closed-room:
      target: Γιατί είναι κλειστή αυτή η αίθουσα;
      english: Why is this room closed?
      responses:
        - target: Γίνεται συντήρηση.
          meaning: Conservation work is under way.
        - target: Δεν έχουμε φύλακα σήμερα.
          meaning: We have no attendant today.
    sit:
      target: Υπάρχει κάπου να καθίσω λίγο;
      english: Is there somewhere to sit for a while?
      responses:
        - target: Έχει πάγκο στην επόμενη αίθουσα.
          meaning: There’s a bench in the next room.
        - target: Πάρτε την καρέκλα μου.
          meaning: Take my chair.
    sketch:
      target: Μπορώ να σχεδιάσω εδώ;
      english: May I sketch here?
      responses:
        - target: Ναι, μόνο με μολύβι.
          meaning: Yes, in pencil only.
        - target: Αρκεί να μην κλείνετε το πέρασμα.
          meaning: As long as you don’t block the way.
  Churches and monasteries:
    dress:
      target: Μπορώ να μπω με αυτά τα ρούχα;
      english: May I go in dressed like this?
      responses:
        - target: Ναι, μια χαρά είστε.
          meaning: Yes, you’re fine.
        - target: Καλύψτε τους ώμους, παρακαλώ.
          meaning: Cover your shoulders, please.
    service:
      target: Έχει λειτουργία τώρα;
      english: Is there a service on now?
      responses:
        - target: Ναι, σταθείτε ήσυχα πίσω.
          meaning: Yes, stand quietly at the back.
        - target: Τελείωσε, περάστε.
          meaning: It’s over. Come in.
    candle:
      target: Μπορώ να ανάψω ένα κερί;
      english: May I light a candle?
      responses:
        - target: Βεβαίως, ρίχνετε όσα θέλετε.
          meaning: Certainly. Give what you like.
        - target: Ναι, έξω στην είσοδο.
          meaning: Yes, out by the entrance.
  Leaving:
    closing-soon:
      speakerRole: staff
      target: Κλείνουμε σε δέκα λεπτά.
      english: We close in ten minutes.
      responses:
        - target: Ευχαριστώ, βγαίνουμε.
          meaning: Thanks, we’re on our way out.
        - target: Προλαβαίνω μία αίθουσα ακόμα;
          meaning: Have I time for one more room?
    shop:
      target: Πού είναι το πωλητήριο;
      english: Where is the museum shop?
      responses:
        - target: Στο ισόγειο, πριν την έξοδο.
          meaning: On the ground floor, before the exit.
        - target: Δεν έχουμε, μόνο κάρτες στο ταμείο.
          meaning: There isn’t one, only postcards at the desk.
    book:
      target: Υπάρχει αυτό το βιβλίο στα αγγλικά;
      english: Is this book available in English?
      responses:
        - target: Ναι, στο κάτω ράφι.
          meaning: Yes, on the bottom shelf.
        - target: Έχει εξαντληθεί.
          meaning: It’s sold out.
    cafe:
      target: Έχει καφετέρια το μουσείο;
      english: Does the museum have a café?
      responses:
        - target: Ναι, στον κήπο.
          meaning: Yes, in the garden.
        - target: Μόνο αυτόματο πωλητή.
          meaning: Only a vending machine.
    token:
      target: Έχασα το νούμερο για την τσάντα μου.
      english: I’ve lost the number for my bag.
      responses:
        - target: Πώς είναι η τσάντα;
          meaning: What does the bag look like?
          answers:
            - target: Είναι σε {colour} χρώμα.
              english: It’s {colour}.
              slots: {colour: colour}
            - target: Σας δείχνω φωτογραφία.
              english: I’ll show you a photo.
        - target: Πείτε μου τι έχει μέσα.
          meaning: Tell me what’s in it.
    exit:
      target: Από πού βγαίνω;
      english: Which way is the exit?
      responses:
        - target: Από εκεί που μπήκατε.
          meaning: The way you came in.
        - target: Ακολουθήστε τα βέλη.
          meaning: Follow the arrows.
