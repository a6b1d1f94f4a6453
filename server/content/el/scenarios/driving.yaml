note: >-
  An attendant usually fills the tank: say “gemíste to” or name a sum. Motorways have toll booths, and rural petrol stations may close at
  night and on Sundays. After any accident, call your hire firm or insurer before you move the car, and 112 if anyone is hurt.
sections:
  Fuel:
    ask-petrol-station:
      intent: ask_petrol_station
      target: Πού είναι το πιο κοντινό βενζινάδικο;
      english: Where’s the nearest petrol station?
      responses:
        - target: Σε δύο χιλιόμετρα, δεξιά.
          meaning: In two kilometres, on the right.
        - target: Στο επόμενο χωριό, αν είναι ανοιχτό.
          meaning: In the next village, if it’s open.
    how-much-fuel:
      speakerRole: staff
      target: Πόσο να βάλω;
      english: How much shall I put in?
      responses:
        - target: '{euros}.'
          meaning: '{euros}.'
          slots: {euros: euros=30}
        - target: Γεμίστε το.
          meaning: Fill it up.
    fill-up-petrol:
      intent: fill_up_petrol
      target: Γεμίστε το με αμόλυβδη, παρακαλώ.
      english: Fill it up with unleaded petrol, please.
      responses:
        - target: Απλή ή εκατοστάρα;
          meaning: Regular or hundred octane?
          answers:
            - target: Απλή.
              english: Regular.
            - target: Εκατοστάρα.
              english: Hundred octane.
        - target: Ανοίξτε το ρεζερβουάρ.
          meaning: Open the fuel cap.
    buy-diesel:
      intent: buy_diesel
      target: Γεμίστε το με πετρέλαιο κίνησης, παρακαλώ.
      english: Fill it up with diesel, please.
      responses:
        - target: Αμέσως.
          meaning: Right away.
        - target: Πηγαίνετε στην άλλη αντλία.
          meaning: Go to the other pump.
    pay-for-pump:
      intent: pay_for_pump
      target: Την αντλία νούμερο {count}, παρακαλώ.
      english: Pump number {count}, please.
      slots: {count: count=4}
      responses:
        - target: Σαράντα ευρώ.
          meaning: Forty euros.
        - target: Μετρητά ή κάρτα;
          meaning: Cash or card?
          answers:
            - target: Με κάρτα.
              english: By card.
            - target: Μετρητά.
              english: Cash.
    check-tyres:
      target: Μου κοιτάτε τον αέρα στα λάστιχα;
      english: Could you check the tyre pressures?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Το μηχάνημα είναι στη γωνία.
          meaning: The machine is in the corner.
    ask-ev-charger:
      intent: ask_ev_charger
      target: Πού μπορώ να φορτίσω ηλεκτρικό αυτοκίνητο;
      english: Where can I charge an electric car?
      responses:
        - target: Έχει φορτιστή στο σούπερ μάρκετ.
          meaning: There’s a charger at the supermarket.
        - target: Μόνο στην πόλη.
          meaning: Only in town.
  Roads and parking:
    ask-road-to:
      intent: ask_road_to
      target: Αυτός είναι ο δρόμος {to_town};
      english: Is this the road {to_town}?
      slots: {to_town: to_town}
      responses:
        - target: Ναι, όλο ευθεία.
          meaning: Yes, straight on.
        - target: Όχι, γυρίστε πίσω ως τη διασταύρωση.
          meaning: No, go back as far as the junction.
    ask-toll-payment:
      intent: ask_toll_payment
      target: Πώς πληρώνω τα διόδια;
      english: How do I pay the toll?
      responses:
        - target: Στο ταμείο, με κάρτα ή μετρητά.
          meaning: At the booth, by card or cash.
        - target: Αυτή η λωρίδα είναι μόνο για συνδρομητές.
          meaning: This lane is for pass holders only.
    ask-restricted-zone:
      intent: ask_restricted_zone
      target: Επιτρέπεται να μπω στο κέντρο με το αυτοκίνητο;
      english: Am I allowed to drive into the centre?
      responses:
        - target: Ναι, αλλά δύσκολα θα παρκάρετε.
          meaning: Yes, but parking will be hard.
        - target: Όχι, αφήστε το έξω.
          meaning: No, leave it outside.
    ask-park-here:
      intent: ask_park_here
      target: Μπορώ να παρκάρω εδώ;
      english: Can I park here?
      responses:
        - target: Ναι, ελεύθερα.
          meaning: Yes, feel free.
        - target: Όχι, θα σας γράψουν.
          meaning: No, you’ll get a ticket.
    ask-parking-payment:
      intent: ask_parking_payment
      target: Πού πληρώνω για το πάρκινγκ;
      english: Where do I pay for parking?
      responses:
        - target: Στο ταμείο, όταν φύγετε.
          meaning: At the kiosk, when you leave.
        - target: Με την εφαρμογή του δήμου.
          meaning: With the council’s app.
    leave-keys:
      speakerRole: staff
      target: Αφήστε τα κλειδιά πάνω. Πόσο θα μείνετε;
      english: Leave the keys in. How long will you be?
      responses:
        - target: Περίπου {hour_count}.
          meaning: About {hour_count}.
          slots: {hour_count: hour_count}
        - target: '{until_time}.'
          meaning: '{until_time}.'
          slots: {until_time: until_time}
    ask-disabled-parking:
      intent: ask_disabled_parking
      target: Υπάρχει θέση στάθμευσης για άτομα με αναπηρία;
      english: Is there a disabled parking space?
      responses:
        - target: Ναι, δίπλα στην είσοδο.
          meaning: Yes, next to the entrance.
        - target: Δυστυχώς όχι.
          meaning: Unfortunately not.
    report-car-towed:
      intent: report_car_towed
      target: Νομίζω ότι μου πήρε το αυτοκίνητο ο γερανός.
      english: I think my car has been towed away.
      responses:
        - target: Τι αριθμό κυκλοφορίας έχει;
          meaning: What’s the registration number?
          answers:
            - target: Θα σας τον γράψω.
              english: I’ll write it down for you.
            - target: Δεν θυμάμαι.
              english: I don’t remember.
        - target: Τηλεφωνήστε στην τροχαία.
          meaning: Phone the traffic police.
    ask-road-open:
      intent: ask_road_open
      target: Είναι ανοιχτός ο δρόμος;
      english: Is the road open?
      responses:
        - target: Ναι, περνάτε κανονικά.
          meaning: Yes, you can get through as usual.
        - target: Όχι, είναι κλειστός. Πηγαίνετε από αλλού.
          meaning: No, it’s closed. Go another way.
    ask-snow-chains:
      intent: ask_snow_chains
      target: Χρειάζονται αλυσίδες για το χιόνι;
      english: Do I need snow chains?
      responses:
        - target: Ναι, είναι υποχρεωτικές.
          meaning: Yes, they’re compulsory.
        - target: Ο δρόμος είναι καθαρός, αλλά να τις έχετε μαζί.
          meaning: The road is clear, but carry them with you.
    ask-move-car:
      intent: ask_move_car
      target: Μπορείτε να μετακινήσετε το αυτοκίνητό σας; Δεν μπορώ να βγω.
      english: Could you move your car? I can’t get out.
      responses:
        - target: Συγγνώμη, το παίρνω αμέσως.
          meaning: Sorry, I’ll move it right away.
        - target: Δεν είναι δικό μου.
          meaning: It isn’t mine.
  Breakdowns and accidents:
    report-breakdown:
      intent: report_breakdown
      target: Χάλασε το αυτοκίνητό μου.
      english: My car has broken down.
      responses:
        - target: Πού βρίσκεστε;
          meaning: Where are you?
          answers:
            - target: Είμαστε {address}.
              english: We’re at {address}.
              slots: {address: address}
            - target: Σας δίνω κάποιον από εδώ.
              english: I’ll pass you to a local.
        - target: Στέλνω την οδική βοήθεια.
          meaning: I’ll send roadside assistance.
    report-flat-tyre:
      intent: report_flat_tyre
      target: Έπαθα λάστιχο.
      english: I have a flat tyre.
      responses:
        - target: Έχετε ρεζέρβα;
          meaning: Do you have a spare wheel?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
            - target: Δεν ξέρω.
              english: I don’t know.
        - target: Έχει βουλκανιζατέρ πιο κάτω.
          meaning: There’s a tyre shop down the road.
    report-flat-battery:
      intent: report_flat_battery
      target: Έμεινα από μπαταρία.
      english: The car battery is flat.
      responses:
        - target: Έχω καλώδια, θα σας βοηθήσω.
          meaning: I have jump leads. I’ll help you.
        - target: Καλέστε την οδική βοήθεια.
          meaning: Call roadside assistance.
    report-car-part-fault:
      intent: report_car_part_fault
      target: Υπάρχει πρόβλημα με {car_part}.
      english: There’s a problem with {car_part}.
      slots: {car_part: car_part}
      responses:
        - target: Αφήστε το αμάξι να το κοιτάξω.
          meaning: Leave the car and I’ll have a look.
        - target: Πρέπει να πάτε σε συνεργείο.
          meaning: You need to go to a garage.
    report-wrong-fuel:
      intent: report_wrong_fuel
      target: Έβαλα λάθος καύσιμο.
      english: I’ve put in the wrong fuel.
      responses:
        - target: Μη βάλετε μπρος.
          meaning: Don’t start the engine.
        - target: Πρέπει να αδειάσουμε το ρεζερβουάρ.
          meaning: We’ll have to drain the tank.
    anyone-hurt:
      speakerRole: staff
      target: Χτύπησε κανείς;
      english: Is anyone hurt?
      responses:
        - target: Όχι, είμαστε όλοι καλά.
          meaning: No, we’re all fine.
        - target: Ναι, καλέστε ασθενοφόρο.
          meaning: Yes, call an ambulance.
    report-minor-collision:
      intent: report_minor_collision
      target: Τράκαρα με το αυτοκίνητο. Δεν χτύπησε κανείς.
      english: I’ve had a car accident. Nobody is hurt.
      responses:
        - target: Καλέστε την ασφαλιστική σας για καταγραφή.
          meaning: Call your insurer to have it recorded.
        - target: Πού βρίσκεστε;
          meaning: Where are you?
          answers:
            - target: Είμαστε {address}.
              english: We’re at {address}.
              slots: {address: address}
            - target: Σας δίνω κάποιον από εδώ.
              english: I’ll pass you to a local.
    ask-driver-details:
      intent: ask_driver_details
      target: Μου δίνετε το όνομά σας και τα στοιχεία της ασφάλειας;
      english: May I have your name and insurance details?
      responses:
        - target: Ορίστε, βγάλτε τα φωτογραφία.
          meaning: Here, take a photo of them.
        - target: Ας περιμένουμε την τροχαία.
          meaning: Let’s wait for the traffic police.
    report-keys-locked-in:
      intent: report_keys_locked_in
      target: Κλείδωσα τα κλειδιά μέσα στο αυτοκίνητο.
      english: I’ve locked the keys in the car.
      responses:
        - target: Καλέστε την οδική βοήθεια.
          meaning: Call roadside assistance.
        - target: Έχετε δεύτερο κλειδί;
          meaning: Do you have a spare key?
          answers:
            - target: Ναι, αλλά όχι μαζί μου.
              english: Yes, but not with me.
            - target: Όχι.
              english: No.
