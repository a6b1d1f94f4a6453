note: >-
  Greece has a small railway network, centred on the Athens to Thessaloniki line and the suburban
  Proastiakós. Intercity tickets carry your name and a reserved seat, so bring ID. Works and
  strikes are common, and a coach may replace part of the route; ask before you travel.
sections:
  Tickets:
    office:
      target: Πού είναι τα εκδοτήρια;
      english: Where is the ticket office?
      responses:
        - target: Στην κεντρική αίθουσα.
          meaning: In the main hall.
        - target: Είναι κλειστά, βγάλτε από το μηχάνημα.
          meaning: It’s closed. Use the machine.
    where-to:
      speakerRole: staff
      target: Για πού ταξιδεύετε;
      english: Where are you travelling to?
      responses:
        - target: Για Αθήνα.
          meaning: To Athens.
        - target: Για Θεσσαλονίκη.
          meaning: To Thessaloniki.
    ticket:
      target: Ένα εισιτήριο για το επόμενο τρένο.
      english: One ticket for the next train.
      responses:
        - target: Για ποιον σταθμό;
          meaning: To which station?
        - target: Είναι γεμάτο, έχει θέσεις το απόγευμα.
          meaning: It’s full. There are seats in the afternoon.
    return:
      speakerRole: staff
      target: Απλό ή με επιστροφή;
      english: Single or return?
      responses:
        - target: Απλό.
          meaning: Single.
        - target: Με επιστροφή την Κυριακή.
          meaning: Returning on Sunday.
    class:
      speakerRole: staff
      target: Πρώτη ή δεύτερη θέση;
      english: First or second class?
      responses:
        - target: Δεύτερη.
          meaning: Second.
        - target: Πόση είναι η διαφορά;
          meaning: What’s the difference in price?
    name:
      speakerRole: staff
      target: Ονοματεπώνυμο και ένα τηλέφωνο;
      english: Full name and a phone number?
      responses:
        - target: Θα σας τα γράψω.
          meaning: I’ll write them down for you.
        - target: Έχω ξένο αριθμό, πειράζει;
          meaning: I have a foreign number. Does it matter?
    discount:
      target: Υπάρχει έκπτωση για νέους;
      english: Is there a young person’s discount?
      responses:
        - target: Ναι, πόσων χρονών είστε;
          meaning: Yes, how old are you?
        - target: Όχι σε αυτό το δρομολόγιο.
          meaning: Not on this service.
    children:
      target: Τα παιδιά πληρώνουν ολόκληρο;
      english: Do children pay full fare?
      responses:
        - target: Όχι, πληρώνουν μισό.
          meaning: No, they pay half.
        - target: Τι ηλικία έχουν;
          meaning: How old are they?
    window:
      target: Προτιμώ θέση στο παράθυρο.
      english: I’d prefer a window seat.
      responses:
        - target: Σας έβαλα στο τρίτο βαγόνι.
          meaning: I’ve put you in coach three.
        - target: Έχει μόνο στον διάδρομο.
          meaning: There are only aisle seats.
    pass:
      target: Έχω κάρτα Ιντερέιλ, χρειάζομαι κράτηση;
      english: I have an Interrail pass. Do I need a reservation?
      responses:
        - target: Ναι, σας την κάνω τώρα.
          meaning: Yes, I’ll make it now.
        - target: Για τον προαστιακό όχι.
          meaning: Not for the suburban train.
    phone-ticket:
      target: Αρκεί το εισιτήριο στο κινητό;
      english: Is the ticket on my phone enough?
      responses:
        - target: Ναι, μαζί με ταυτότητα.
          meaning: Yes, together with ID.
        - target: Αυτή είναι η απόδειξη, όχι το εισιτήριο.
          meaning: That’s the receipt, not the ticket.
    bicycle:
      target: Μπορώ να πάρω ποδήλατο στο τρένο;
      english: Can I take a bicycle on the train?
      responses:
        - target: Ναι, στο τελευταίο βαγόνι.
          meaning: Yes, in the last coach.
        - target: Μόνο αν διπλώνει.
          meaning: Only if it folds.
  Times and platforms:
    next:
      target: Πότε περνάει ο επόμενος προαστιακός;
      english: When is the next suburban train?
      responses:
        - target: Σε είκοσι λεπτά.
          meaning: In twenty minutes.
        - target: Μόλις έφυγε, σε μία ώρα.
          meaning: It’s just left. In an hour.
    last:
      target: Τι ώρα είναι το τελευταίο τρένο;
      english: What time is the last train?
      responses:
        - target: Στις δέκα και μισή.
          meaning: At half past ten.
        - target: Έφυγε ήδη, δυστυχώς.
          meaning: It’s already gone, I’m afraid.
    direct:
      target: Πάει απευθείας ή αλλάζω τρένο;
      english: Is it direct or do I change trains?
      responses:
        - target: Απευθείας.
          meaning: Direct.
        - target: Αλλάζετε στη Λάρισα.
          meaning: You change at Larissa.
    duration:
      target: Πόσες ώρες είναι η διαδρομή;
      english: How many hours is the journey?
      responses:
        - target: Γύρω στις πέντε.
          meaning: Around five.
        - target: Μιάμιση, αν δεν έχει καθυστέρηση.
          meaning: One and a half, if there’s no delay.
    platform:
      target: Από ποια αποβάθρα φεύγει;
      english: Which platform does it leave from?
      responses:
        - target: Από τη δεύτερη.
          meaning: From platform two.
        - target: Θα το ανακοινώσουν σε λίγο.
          meaning: They’ll announce it shortly.
    cross:
      target: Πώς περνάω στην απέναντι αποβάθρα;
      english: How do I get to the opposite platform?
      responses:
        - target: Από την υπόγεια διάβαση.
          meaning: Through the underpass.
        - target: Από τη γέφυρα, έχει ασανσέρ.
          meaning: Over the bridge. There’s a lift.
    validate:
      target: Πρέπει να το επικυρώσω πριν ανέβω;
      english: Must I validate it before boarding?
      responses:
        - target: Ναι, στο μηχάνημα της εισόδου.
          meaning: Yes, at the machine by the entrance.
        - target: Όχι, το δείχνετε στον ελεγκτή.
          meaning: No, you show it to the inspector.
    lockers:
      target: Έχει θυρίδες για αποσκευές ο σταθμός;
      english: Does the station have luggage lockers?
      responses:
        - target: Ναι, δίπλα στην έξοδο.
          meaning: Yes, next to the exit.
        - target: Όχι, αλλά έχει σε μαγαζί απέναντι.
          meaning: No, but a shop opposite does.
    waiting-room:
      target: Υπάρχει αίθουσα αναμονής;
      english: Is there a waiting room?
      responses:
        - target: Δίπλα στο κυλικείο.
          meaning: Next to the snack bar.
        - target: Μόνο τα παγκάκια έξω.
          meaning: Only the benches outside.
    ramp:
      target: Χρειάζομαι ράμπα για αναπηρικό αμαξίδιο.
      english: I need a ramp for a wheelchair.
      responses:
        - target: Ειδοποιώ το προσωπικό.
          meaning: I’ll notify the staff.
        - target: Το έχετε δηλώσει από πριν;
          meaning: Did you arrange it in advance?
  On board:
    right-train:
      target: Αυτό το τρένο πάει Αθήνα;
      english: Does this train go to Athens?
      responses:
        - target: Ναι, ανεβείτε.
          meaning: Yes, get on.
        - target: Όχι, το επόμενο.
          meaning: No, the next one.
    coach:
      target: Πού είναι το βαγόνι τέσσερα;
      english: Where is coach four?
      responses:
        - target: Προς τα πίσω.
          meaning: Towards the rear.
        - target: Αυτό εδώ είναι.
          meaning: It’s this one.
    my-seat:
      target: Νομίζω ότι κάθεστε στη θέση μου.
      english: I think you’re in my seat.
      responses:
        - target: Συγγνώμη, σηκώνομαι.
          meaning: Sorry, I’ll get up.
        - target: Μήπως είστε σε άλλο βαγόνι;
          meaning: Might you be in another coach?
    inspection:
      speakerRole: staff
      target: Τα εισιτήρια, παρακαλώ.
      english: Tickets, please.
      responses:
        - target: Ορίστε, είναι για δύο άτομα.
          meaning: Here. It’s for two people.
        - target: Μια στιγμή να το βρω.
          meaning: One moment while I find it.
    suitcase:
      target: Με βοηθάτε να ανεβάσω τη βαλίτσα;
      english: Could you help me lift my case?
      responses:
        - target: Δώστε τη σε μένα.
          meaning: Give it to me.
        - target: Αφήστε τη στο ράφι δίπλα στην πόρτα.
          meaning: Leave it on the rack by the door.
    buffet:
      target: Έχει κυλικείο το τρένο;
      english: Does the train have a buffet?
      responses:
        - target: Ναι, δύο βαγόνια μπροστά.
          meaning: Yes, two coaches forward.
        - target: Όχι, πάρτε κάτι από τον σταθμό.
          meaning: No, get something at the station.
    which-station:
      target: Σε ποιον σταθμό είμαστε;
      english: Which station are we at?
      responses:
        - target: Στην Κόρινθο.
          meaning: Corinth.
        - target: Δεν είναι σταθμός, περιμένουμε σήμα.
          meaning: It’s not a station. We’re waiting for a signal.
    blind:
      target: Σας πειράζει να κλείσω την κουρτίνα;
      english: Do you mind if I close the curtain?
      responses:
        - target: Καθόλου, κλείστε την.
          meaning: Not at all, close it.
        - target: Μέχρι τη μέση, αν γίνεται.
          meaning: Halfway, if possible.
  Problems:
    delay:
      target: Πόση καθυστέρηση έχει το τρένο;
      english: How late is the train?
      responses:
        - target: Περίπου σαράντα λεπτά.
          meaning: About forty minutes.
        - target: Δεν μας έχουν ενημερώσει.
          meaning: We haven’t been told.
    announcement:
      target: Τι είπε η ανακοίνωση;
      english: What did the announcement say?
      responses:
        - target: Ότι αλλάζει η αποβάθρα.
          meaning: That the platform is changing.
        - target: Ότι το δρομολόγιο ακυρώθηκε.
          meaning: That the service is cancelled.
    strike:
      target: Έχουν απεργία αύριο τα τρένα;
      english: Are the trains on strike tomorrow?
      responses:
        - target: Ναι, όλη μέρα.
          meaning: Yes, all day.
        - target: Όχι, κινούνται κανονικά.
          meaning: No, they’re running normally.
    replacement:
      speakerRole: staff
      target: Από εδώ θα συνεχίσετε με λεωφορείο.
      english: From here you’ll continue by coach.
      responses:
        - target: Από πού φεύγει;
          meaning: Where does it leave from?
        - target: Με το ίδιο εισιτήριο;
          meaning: On the same ticket?
    missed:
      target: Έχασα το τρένο, ισχύει το εισιτήριο για το επόμενο;
      english: I missed my train. Is my ticket valid on the next one?
      responses:
        - target: Ναι, αν δεν έχει λήξει.
          meaning: Yes, if it hasn’t expired.
        - target: Όχι, θέλετε καινούργιο.
          meaning: No, you need a new one.
    change-date:
      target: Θέλω να αλλάξω την ημερομηνία.
      english: I want to change the date.
      responses:
        - target: Για ποια μέρα;
          meaning: To which day?
        - target: Αυτό το εισιτήριο δεν αλλάζει.
          meaning: This ticket can’t be changed.
    refund:
      target: Δικαιούμαι επιστροφή χρημάτων;
      english: Am I entitled to a refund?
      responses:
        - target: Ναι, συμπληρώστε αυτή την αίτηση.
          meaning: Yes, fill in this form.
        - target: Μόνο από εκεί που το αγοράσατε.
          meaning: Only from where you bought it.
    connection:
      target: Θα προλάβω την ανταπόκριση;
      english: Will I make my connection?
      responses:
        - target: Ναι, θα σας περιμένει.
          meaning: Yes, it will wait for you.
        - target: Δύσκολα, θα πάρετε το επόμενο.
          meaning: Unlikely. You’ll take the next one.
    lost-bag:
      target: Άφησα μια τσάντα στο τρένο.
      english: I left a bag on the train.
      responses:
        - target: Σε ποιο βαγόνι ήσασταν;
          meaning: Which coach were you in?
        - target: Πηγαίνετε στον σταθμάρχη.
          meaning: Go to the stationmaster.
    overshot:
      target: Πέρασα τον σταθμό μου, πώς γυρίζω πίσω;
      english: I’ve gone past my station. How do I get back?
      responses:
        - target: Κατεβείτε στον επόμενο και περάστε απέναντι.
          meaning: Get off at the next one and cross over.
        - target: Πιο γρήγορα θα πάτε με ταξί.
          meaning: You’ll be quicker by taxi.
    coach-alternative:
      target: Πάει και ΚΤΕΛ εκεί;
      english: Does an intercity coach go there too?
      responses:
        - target: Ναι, και πιο συχνά.
          meaning: Yes, and more often.
        - target: Ναι, αλλά από άλλο σταθμό.
          meaning: Yes, but from another station.
