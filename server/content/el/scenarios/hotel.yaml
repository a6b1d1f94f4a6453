note: >-
  Greet reception with “Kaliméra” or “Kalispéra” and have your passport ready. A nightly climate levy is usually paid at the hotel, even on
  prepaid bookings. In many buildings toilet paper goes in the bin, and on islands you should ask before drinking the tap water.
sections:
  Finding a room:
    ask-room-for-nights:
      intent: ask_room_for_nights
      target: Έχετε δωμάτιο για {person_count}, για {night_count};
      english: Do you have a room for {person_count} for {night_count}?
      slots: {person_count: person_count, night_count: night_count}
      responses:
        - target: Μισό λεπτό να κοιτάξω.
          meaning: Just a moment while I look.
        - target: Δυστυχώς είμαστε πλήρεις.
          meaning: Unfortunately we’re full.
    vacancy:
      answerInput: price
      target: Έχετε δίκλινο για απόψε;
      english: Do you have a room for two tonight?
      responses:
        - target: Ναι, στα ενενήντα ευρώ.
          meaning: Yes, at ninety euros.
        - target: Δυστυχώς είμαστε πλήρεις.
          meaning: Unfortunately we’re full.
    ask-room-price:
      intent: ask_room_price
      target: Πόσο κάνει η βραδιά;
      english: How much is it per night?
      responses:
        - target: Ογδόντα ευρώ με πρωινό.
          meaning: Eighty euros with breakfast.
        - target: Για πόσα άτομα;
          meaning: For how many people?
          answers:
            - target: Για {person_count}.
              english: For {person_count}.
              slots: {person_count: person_count}
            - target: Μόνο για μένα.
              english: Just for me.
    ask-twin-beds:
      intent: ask_twin_beds
      target: Θα θέλαμε δύο μονά κρεβάτια.
      english: We’d like two separate beds.
      responses:
        - target: Κανένα πρόβλημα.
          meaning: No problem.
        - target: Έμεινε μόνο με διπλό.
          meaning: There’s only a double left.
    ask-double-bed:
      intent: ask_double_bed
      target: Θα θέλαμε διπλό κρεβάτι.
      english: We’d like a double bed.
      responses:
        - target: Κανένα πρόβλημα.
          meaning: No problem.
        - target: Μπορούμε να ενώσουμε δύο μονά.
          meaning: We can push two singles together.
    ask-accessible-room:
      intent: ask_accessible_room
      target: Χρειάζομαι δωμάτιο για αναπηρικό αμαξίδιο, με ντους χωρίς σκαλοπάτι.
      english: I need a wheelchair-accessible room with a roll-in shower.
      responses:
        - target: Έχουμε ένα στο ισόγειο.
          meaning: We have one on the ground floor.
        - target: Δυστυχώς όλα τα ντους έχουν σκαλοπάτι.
          meaning: I’m afraid all the showers have a step.
    see-room:
      target: Μπορώ να δω πρώτα το δωμάτιο;
      english: May I see the room first?
      responses:
        - target: Φυσικά, ελάτε μαζί μου.
          meaning: Of course, come with me.
        - target: Το καθαρίζουν αυτή τη στιγμή.
          meaning: It’s being cleaned at the moment.
    view:
      target: Υπάρχει δωμάτιο με θέα στη θάλασσα;
      english: Is there a room with a sea view?
      responses:
        - target: Ναι, με είκοσι ευρώ διαφορά.
          meaning: Yes, for twenty euros more.
        - target: Από αύριο μόνο.
          meaning: Only from tomorrow.
    ask-adjacent-rooms:
      intent: ask_adjacent_rooms
      target: Μπορούμε να έχουμε διπλανά δωμάτια;
      english: Could we have rooms next to each other?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Όχι διπλανά, αλλά στον ίδιο όροφο.
          meaning: Not next to each other, but on the same floor.
    ask-ground-floor-room:
      intent: ask_ground_floor_room
      target: Μπορώ να έχω ένα δωμάτιο στο ισόγειο;
      english: Could I have a room on the ground floor?
      responses:
        - target: Ναι, έχουμε ένα ελεύθερο.
          meaning: Yes, we have one free.
        - target: Δυστυχώς δεν έχουμε στο ισόγειο.
          meaning: I’m afraid we have none on the ground floor.
    ask-door-width:
      intent: ask_door_width
      target: Πόσα εκατοστά φάρδος έχει η πόρτα;
      english: How wide is the door, in centimetres?
      responses:
        - target: Ογδόντα εκατοστά.
          meaning: Eighty centimetres.
        - target: Μισό λεπτό να τη μετρήσω.
          meaning: Just a moment while I measure it.
    ask-walk-in-shower:
      intent: ask_walk_in_shower
      target: Έχετε δωμάτιο με ντους χωρίς σκαλοπάτι;
      english: Do you have a room with a walk-in shower?
      responses:
        - target: Ναι, το ντους είναι στο ίδιο επίπεδο με το πάτωμα.
          meaning: Yes, the shower is level with the floor.
        - target: Το ντους έχει ένα μικρό σκαλοπάτι.
          meaning: The shower has a small step.
        - target: Δυστυχώς έχουμε μόνο μπανιέρες.
          meaning: I’m afraid we only have baths.
  Your booking:
    state-already-paid:
      intent: state_already_paid
      target: Έχω ήδη πληρώσει.
      english: I’ve already paid.
      responses:
        - target: Έχετε δίκιο, συγγνώμη.
          meaning: You’re right, sorry.
        - target: Έχετε την απόδειξη;
          meaning: Do you have the receipt?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
    change-booking:
      intent: change_booking
      target: Μπορώ να αλλάξω την κράτησή μου;
      english: Can I change my booking?
      responses:
        - target: Βεβαίως, για πότε;
          meaning: Certainly, for when?
          answers:
            - target: '{for_day}.'
              english: '{for_day}.'
              slots: {for_day: for_day}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
        - target: Αυτή η κράτηση δεν αλλάζει.
          meaning: This booking can’t be changed.
    cancel-booking:
      intent: cancel_booking
      target: Θα ήθελα να ακυρώσω την κράτησή μου.
      english: I’d like to cancel my booking.
      responses:
        - target: Εντάξει, ακυρώθηκε χωρίς χρέωση.
          meaning: All right, it’s cancelled at no charge.
        - target: Υπάρχει χρέωση για την ακύρωση.
          meaning: There’s a cancellation fee.
  Checking in:
    check-in-hotel:
      intent: check_in_hotel
      target: Έχω κράτηση στο όνομα {name}.
      english: I have a booking in the name of {name}.
      slots: {name: name}
      responses:
        - target: Καλώς ήρθατε! Το διαβατήριό σας, παρακαλώ.
          meaning: Welcome! Your passport, please.
        - target: Έχετε την επιβεβαίωση;
          meaning: Do you have the confirmation?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Μισό λεπτό να κοιτάξω.
              english: Just a moment while I look.
    reservation:
      target: Έχω κράτηση για {night_count}.
      english: I have a booking for {night_count}.
      slots: {night_count: night_count}
      responses:
        - target: Καλώς ήρθατε! Σε τι όνομα;
          meaning: Welcome! In what name?
          answers:
            - target: Στο όνομα {name}.
              english: In the name of {name}.
              slots: {name: name}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
        - target: Δεν τη βρίσκω, έχετε τον αριθμό;
          meaning: I can’t find it. Do you have the number?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Μισό λεπτό να κοιτάξω.
              english: Just a moment while I look.
    passport:
      speakerRole: staff
      target: Μου δίνετε ταυτότητα ή διαβατήριο;
      english: May I have your ID card or passport?
      responses:
        - target: Ορίστε.
          meaning: Here you are.
        - target: Μισό λεπτό, είναι στη βαλίτσα.
          meaning: Just a moment, it’s in the suitcase.
    beds:
      speakerRole: staff
      target: Διπλό κρεβάτι ή δύο μονά;
      english: A double bed or two singles?
      responses:
        - target: Διπλό, παρακαλώ.
          meaning: A double, please.
        - target: Δύο μονά.
          meaning: Two singles.
    sign:
      speakerRole: staff
      target: Συμπληρώστε εδώ και υπογράψτε.
      english: Fill this in and sign.
      responses:
        - target: Έχετε ένα στυλό;
          meaning: Do you have a pen?
        - target: Τι γράφω εδώ;
          meaning: What do I write here?
    early:
      intent: ask_room_ready
      target: Είναι έτοιμο το δωμάτιο;
      english: Is the room ready?
      responses:
        - target: Ναι, ορίστε το κλειδί.
          meaning: Yes, here’s the key.
        - target: Θα είναι μετά τις δύο.
          meaning: It will be after two.
    lift:
      intent: ask_hotel_lift
      target: Έχει ασανσέρ;
      english: Is there a lift?
      responses:
        - target: Στο βάθος δεξιά.
          meaning: At the back on the right.
        - target: Όχι, θα ανεβάσουμε εμείς τις βαλίτσες.
          meaning: No, we’ll carry the cases up.
    parking:
      intent: ask_hotel_parking
      target: Πού μπορώ να παρκάρω;
      english: Where can I park?
      responses:
        - target: Έχουμε πάρκινγκ από πίσω.
          meaning: We have a car park behind.
        - target: Στον δρόμο, όπου βρείτε.
          meaning: In the street, wherever you find a space.
    cot:
      intent: ask_cot
      target: Χρειαζόμαστε μια κούνια για το μωρό.
      english: We need a cot for the baby.
      responses:
        - target: Θα τη βάλουμε σε λίγο.
          meaning: We’ll put one in shortly.
        - target: Είναι ήδη στο δωμάτιο.
          meaning: It’s already in the room.
  During your stay:
    breakfast-included:
      intent: ask_breakfast_included
      target: Το πρωινό είναι μέσα στην τιμή;
      english: Is breakfast included?
      responses:
        - target: Ναι, εφτά με δέκα.
          meaning: Yes, from seven to ten.
        - target: Όχι, είναι δώδεκα ευρώ το άτομο.
          meaning: No, it’s twelve euros each.
    wifi:
      target: Πώς συνδέομαι στο ίντερνετ;
      english: How do I connect to the Wi-Fi?
      responses:
        - target: Ο κωδικός είναι στην κάρτα σας.
          meaning: The password is on your card.
        - target: Βάζετε τον αριθμό του δωματίου.
          meaning: Enter your room number.
    tap-water:
      intent: ask_water_drinkable
      target: Πίνεται το νερό της βρύσης;
      english: Is the tap water drinkable?
      responses:
        - target: Ναι, άφοβα.
          meaning: Yes, it’s perfectly safe.
        - target: Όχι, πάρτε εμφιαλωμένο.
          meaning: No, get bottled.
    paper:
      target: Το χαρτί το πετάμε στο καλαθάκι;
      english: Does toilet paper go in the bin?
      responses:
        - target: Ναι, αλλιώς βουλώνει.
          meaning: Yes, otherwise it blocks.
        - target: Εδώ μπορείτε και στη λεκάνη.
          meaning: Here you can flush it.
    cleaning:
      speakerRole: staff
      target: Να καθαρίσω το δωμάτιο;
      english: Shall I clean the room?
      responses:
        - target: Ναι, φεύγουμε τώρα.
          meaning: Yes, we’re leaving now.
        - target: Όχι σήμερα, ευχαριστώ.
          meaning: Not today, thank you.
    late-return:
      target: Πώς μπαίνουμε αν γυρίσουμε αργά;
      english: How do we get in if we’re back late?
      responses:
        - target: Η ρεσεψιόν δεν κλείνει ποτέ.
          meaning: Reception never closes.
        - target: Με το δεύτερο κλειδί.
          meaning: With the second key.
    eat-nearby:
      target: Εσείς πού τρώτε εδώ κοντά;
      english: Where do you eat around here?
      responses:
        - target: Σε μια ταβέρνα πίσω από την εκκλησία.
          meaning: At a taverna behind the church.
        - target: Να σας δείξω στον χάρτη.
          meaning: Let me show you on the map.
    pool:
      intent: ask_pool_hours
      answerInput: time
      target: Μέχρι πότε είναι ανοιχτή η πισίνα;
      english: Until when is the pool open?
      responses:
        - target: Μέχρι τις οχτώ το βράδυ.
          meaning: Until eight in the evening.
        - target: Ανοίγει μόνο το καλοκαίρι.
          meaning: It only opens in summer.
    ask-breakfast-time:
      intent: ask_breakfast_time
      target: Τι ώρα είναι το πρωινό;
      english: What time is breakfast?
      responses:
        - target: Από τις εφτά ως τις δέκα.
          meaning: From seven to ten.
        - target: Δεν σερβίρουμε πρωινό.
          meaning: We don’t serve breakfast.
  Requests:
    towels:
      intent: ask_more_towels
      target: Μας δίνετε δύο καθαρές πετσέτες;
      english: Could we have two clean towels?
      responses:
        - target: Σας τις στέλνω πάνω.
          meaning: I’ll send them up.
        - target: Για το μπάνιο ή για την παραλία;
          meaning: For the bathroom or the beach?
          answers:
            - target: Για το μπάνιο.
              english: For the bathroom.
            - target: Για την παραλία.
              english: For the beach.
    blanket:
      target: Θα ήθελα ένα μαξιλάρι και μια κουβέρτα ακόμα.
      english: I’d like another pillow and blanket.
      responses:
        - target: Κοιτάξτε στην ντουλάπα.
          meaning: Look in the wardrobe.
        - target: Σε ποιο δωμάτιο είστε;
          meaning: Which room are you in?
          answers:
            - target: '{room}.'
              english: In {room}.
              slots: {room: room}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
    laundry:
      intent: ask_laundry_service
      target: Μπορώ να δώσω ρούχα για πλύσιμο;
      english: Can I hand in clothes to be washed?
      responses:
        - target: Ναι, θα είναι έτοιμα αύριο.
          meaning: Yes, they’ll be ready tomorrow.
        - target: Έχει πλυντήρια στη γωνία.
          meaning: There’s a launderette on the corner.
    adaptor:
      target: Μήπως έχετε αντάπτορα για αγγλικό φις;
      english: Do you have an adaptor for a British plug?
      responses:
        - target: Ναι, σας δανείζω έναν.
          meaning: Yes, I’ll lend you one.
        - target: Δοκιμάστε στο περίπτερο.
          meaning: Try the kiosk.
    wake-up:
      intent: ask_wake_up_call
      target: Μας ξυπνάτε {at_time};
      english: Could you wake us {at_time}?
      slots: {at_time: at_time=06:00}
      responses:
        - target: Βεβαίως, το σημειώνω.
          meaning: Certainly, I’m noting it down.
        - target: Θέλετε και πρωινό σε πακέτο;
          meaning: Would you like a packed breakfast too?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    ask-borrow-item:
      intent: ask_borrow_item
      target: Μπορείτε να μου δανείσετε {borrowed_item};
      english: Could you lend me {borrowed_item}?
      slots: {borrowed_item: borrowed_item}
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
    ask-medicine-fridge:
      intent: ask_medicine_fridge
      target: Μπορείτε να φυλάξετε το φάρμακό μου στο ψυγείο;
      english: Could you keep my medicine in a fridge?
      responses:
        - target: Ναι, γράψτε πάνω το όνομά σας.
          meaning: Yes, write your name on it.
        - target: Έχει ψυγείο στο δωμάτιο.
          meaning: There’s a fridge in the room.
    ask-bike-storage:
      intent: ask_bike_storage
      target: Πού μπορώ να αφήσω με ασφάλεια το ποδήλατό μου;
      english: Where can I leave my bike safely?
      responses:
        - target: Στην αποθήκη, που κλειδώνει.
          meaning: In the storeroom, which locks.
        - target: Δυστυχώς δεν έχουμε κλειστό χώρο.
          meaning: I’m afraid we have nowhere indoors.
    ask-dry-clothes:
      intent: ask_dry_clothes
      target: Πού μπορώ να στεγνώσω βρεγμένα ρούχα και μπότες;
      english: Where can I dry wet clothes and boots?
      responses:
        - target: Έχει απλώστρα στο μπαλκόνι.
          meaning: There’s a drying rack on the balcony.
        - target: Αφήστε τα σε εμάς.
          meaning: Leave them with us.
    ask-keep-noise-down:
      intent: ask_keep_noise_down
      target: Μπορείτε να κάνετε λίγη ησυχία, παρακαλώ;
      english: Could you keep the noise down, please?
      responses:
        - target: Συγγνώμη, θα προσέχουμε.
          meaning: Sorry, we’ll be careful.
        - target: Σε λίγο τελειώνουμε.
          meaning: We’ll be finished soon.
  Problems:
    air-conditioning:
      intent: report_room_fault
      target: Δεν δουλεύει {fixture}.
      english: '{fixture} isn’t working.'
      slots: {fixture: fixture}
      responses:
        - target: Σε ποιο δωμάτιο είστε;
          meaning: Which room are you in?
          answers:
            - target: '{room}.'
              english: In {room}.
              slots: {room: room}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
        - target: Στέλνω τον τεχνικό.
          meaning: I’ll send the technician.
    hot-water:
      intent: report_no_hot_water
      target: Δεν έχουμε ζεστό νερό.
      english: We have no hot water.
      responses:
        - target: Ανάψτε τον θερμοσίφωνα για λίγο.
          meaning: Switch on the water heater for a while.
        - target: Αφήστε το να τρέξει.
          meaning: Let it run.
    blocked:
      target: Βούλωσε η τουαλέτα.
      english: The toilet is blocked.
      responses:
        - target: Έρχεται κάποιος αμέσως.
          meaning: Someone is coming right away.
        - target: Θα σας δώσουμε άλλο δωμάτιο.
          meaning: We’ll give you another room.
    noise:
      intent: ask_change_room
      target: Έχει πολύ θόρυβο, γίνεται να αλλάξουμε δωμάτιο;
      english: It’s very noisy. Could we change rooms?
      responses:
        - target: Έχω ένα στην πίσω πλευρά.
          meaning: I have one at the back.
        - target: Απόψε όχι, αύριο ναι.
          meaning: Not tonight, but tomorrow, yes.
    locked-out:
      target: Κλειδώθηκα έξω από το δωμάτιο.
      english: I’ve locked myself out of my room.
      responses:
        - target: Έρχομαι να σας ανοίξω.
          meaning: I’ll come and let you in.
        - target: Σας φτιάχνω καινούργια κάρτα.
          meaning: I’ll make you a new card.
    mosquitoes:
      target: Έχει κουνούπια στο δωμάτιο.
      english: There are mosquitoes in the room.
      responses:
        - target: Πάρτε αυτό για την πρίζα.
          meaning: Take this plug-in repellent.
        - target: Κατεβάστε τη σήτα το βράδυ.
          meaning: Pull the screen down at night.
    safe:
      target: Δεν ανοίγει το χρηματοκιβώτιο.
      english: The safe won’t open.
      responses:
        - target: Θα ανέβει ο υπεύθυνος.
          meaning: The manager will come up.
        - target: Περιμένετε λίγο και ξαναδοκιμάστε.
          meaning: Wait a little and try again.
    report-key-fault:
      intent: report_key_fault
      target: Το κλειδί μου δεν ανοίγει.
      english: My key doesn’t work.
      responses:
        - target: Θα σας δώσω άλλο.
          meaning: I’ll give you another.
        - target: Σε ποιο δωμάτιο είστε;
          meaning: Which room are you in?
          answers:
            - target: '{room}.'
              english: In {room}.
              slots: {room: room}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
    report-room-dirty:
      intent: report_room_dirty
      target: Το δωμάτιο δεν έχει καθαριστεί.
      english: The room hasn’t been cleaned.
      responses:
        - target: Συγγνώμη, στέλνω κάποιον τώρα.
          meaning: Sorry, I’ll send someone now.
        - target: Θα γίνει μέχρι το μεσημέρι.
          meaning: It’ll be done by lunchtime.
    report-bed-bugs:
      intent: report_bed_bugs
      target: Το δωμάτιο έχει κοριούς.
      english: There are bedbugs in the room.
      responses:
        - target: Θα σας αλλάξουμε δωμάτιο αμέσως.
          meaning: We’ll change your room at once.
        - target: Έρχομαι να δω.
          meaning: I’ll come and look.
    ask-send-someone:
      intent: ask_send_someone
      target: Μπορείτε να στείλετε κάποιον να το δει;
      english: Could you send someone to look at it?
      responses:
        - target: Στέλνω κάποιον αμέσως.
          meaning: I’ll send someone right away.
        - target: Ο τεχνικός θα έρθει αύριο.
          meaning: The technician will come tomorrow.
    report-lost-room-key:
      intent: report_lost_room_key
      target: Έχασα το κλειδί του δωματίου.
      english: I’ve lost my room key.
      responses:
        - target: Σε ποιο δωμάτιο είστε;
          meaning: Which room are you in?
          answers:
            - target: '{room}.'
              english: In {room}.
              slots: {room: room}
            - target: Δεν θυμάμαι.
              english: I don’t remember.
        - target: Δεν πειράζει, θα σας δώσω άλλο.
          meaning: Never mind, I’ll give you another.
  Checking out:
    checkout:
      intent: ask_checkout_time
      target: Τι ώρα πρέπει να αφήσουμε το δωμάτιο;
      english: What time must we leave the room?
      responses:
        - target: Μέχρι τις έντεκα.
          meaning: By eleven.
        - target: Στις δώδεκα το αργότερο.
          meaning: At twelve at the latest.
    late-checkout:
      intent: ask_late_checkout
      target: Μπορούμε να το κρατήσουμε ως το απόγευμα;
      english: Can we keep it until the afternoon?
      responses:
        - target: Ως τις δύο, χωρίς χρέωση.
          meaning: Until two, at no charge.
        - target: Δυστυχώς έχουμε άφιξη.
          meaning: Unfortunately we have guests arriving.
    extra-night:
      intent: ask_extra_night
      target: Θέλουμε να μείνουμε άλλο ένα βράδυ.
      english: We’d like to stay another night.
      responses:
        - target: Ευχαρίστως, στην ίδια τιμή.
          meaning: Gladly, at the same rate.
        - target: Θα πρέπει να αλλάξετε δωμάτιο.
          meaning: You’ll have to change rooms.
    levy:
      speakerRole: staff
      target: Μένει μόνο το τέλος διαμονής.
      english: There’s just the accommodation levy to pay.
      responses:
        - target: Πόσο είναι τη βραδιά;
          meaning: How much is it per night?
        - target: Νόμιζα ότι ήταν πληρωμένο.
          meaning: I thought it had been paid.
    minibar:
      speakerRole: staff
      target: Πήρατε κάτι από το μίνι μπαρ;
      english: Did you have anything from the minibar?
      responses:
        - target: Δύο νερά.
          meaning: Two waters.
        - target: Όχι, τίποτα.
          meaning: No, nothing.
    luggage:
      target: Να αφήσουμε εδώ τις βαλίτσες για λίγες ώρες;
      english: May we leave our cases here for a few hours?
      responses:
        - target: Ναι, θα τις βάλω στην αποθήκη.
          meaning: Yes, I’ll put them in the storeroom.
        - target: Τι ώρα θα τις πάρετε;
          meaning: What time will you collect them?
          answers:
            - target: '{at_time}.'
              english: '{at_time}.'
              slots: {at_time: at_time=17:00}
            - target: Σε {short_duration}.
              english: In {short_duration}.
              slots: {short_duration: short_duration=two_hours}
    transfer:
      target: Κάνετε μεταφορά στο λιμάνι;
      english: Do you offer a transfer to the port?
      responses:
        - target: Ναι, τι ώρα φεύγει το πλοίο;
          meaning: Yes, what time does the boat leave?
          answers:
            - target: '{at_time}.'
              english: '{at_time}.'
              slots: {at_time: at_time=10:00}
            - target: Μισό λεπτό να κοιτάξω.
              english: Just a moment while I look.
        - target: Όχι, αλλά σας κλείνω ταξί.
          meaning: No, but I’ll book you a taxi.
    invoice:
      target: Μου τυπώνετε αναλυτικό λογαριασμό;
      english: Could you print me an itemised bill?
      responses:
        - target: Απόδειξη ή τιμολόγιο;
          meaning: A receipt or an invoice?
          answers:
            - target: Απόδειξη.
              english: A receipt.
            - target: Τιμολόγιο.
              english: An invoice.
        - target: Να σας τον στείλω με μέιλ;
          meaning: Shall I email it to you?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Καλύτερα σε χαρτί.
              english: Better on paper.
    stay:
      speakerRole: staff
      target: Πώς περάσατε;
      english: How was your stay?
      responses:
        - target: Υπέροχα, θα ξανάρθουμε.
          meaning: Wonderful. We’ll be back.
        - target: Καλά, αλλά είχε φασαρία.
          meaning: Good, but it was noisy.
    left-behind:
      target: Ξέχασα {my_item} στο δωμάτιο.
      english: I left {my_item} in the room.
      slots: {my_item: my_item=charger}
      responses:
        - target: Ανεβείτε, είναι ανοιχτά.
          meaning: Go on up, it’s open.
        - target: Θα ρωτήσω την καμαριέρα.
          meaning: I’ll ask the housekeeper.
    check-out-hotel:
      intent: check_out_hotel
      target: Θα ήθελα να κάνω τσεκ άουτ.
      english: I’d like to check out.
      responses:
        - target: Σας ετοιμάζω τον λογαριασμό.
          meaning: I’ll get your bill ready.
        - target: Σε ποιο δωμάτιο είστε;
          meaning: Which room are you in?
          answers:
            - target: '{room}.'
              english: In {room}.
              slots: {room: room}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
    ask-leave-luggage:
      intent: ask_leave_luggage
      target: Μπορούμε να αφήσουμε εδώ τις βαλίτσες {until_time};
      english: Can we leave our luggage here {until_time}?
      slots: {until_time: until_time}
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Δυστυχώς δεν έχουμε χώρο.
          meaning: I’m afraid we don’t have room.
