note: >-
  Hot water often comes from a solar panel or a heater, the “thermosífonas”, which you switch on at the fuse box and off before you shower.
  Ask whether toilet paper goes in the bin and whether the tap water is drinkable. Keep quiet in mid-afternoon and late at night, and camp
  only at a campsite.
sections:
  Arriving:
    arrival-time:
      speakerRole: staff
      target: Τι ώρα θα φτάσετε;
      english: What time will you arrive?
      responses:
        - target: '{at_time}.'
          meaning: '{at_time}.'
          slots: {at_time: at_time=15:00}
        - target: Θα σας τηλεφωνήσω από το λιμάνι.
          meaning: I’ll phone you from the port.
    state-arrival-time:
      intent: state_arrival_time
      target: Θα φτάσουμε περίπου {at_time}.
      english: We’ll arrive {at_time} or so.
      slots: {at_time: at_time=15:00}
      responses:
        - target: Θα σας περιμένω.
          meaning: I’ll be waiting for you.
        - target: Θα λείπω, θα αφήσω το κλειδί.
          meaning: I’ll be out. I’ll leave the key.
    ask-collect-keys:
      intent: ask_collect_keys
      target: Από πού παίρνω τα κλειδιά;
      english: Where do I collect the keys?
      responses:
        - target: Από την κλειδοθήκη δίπλα στην πόρτα.
          meaning: From the key safe by the door.
        - target: Θα σας τα φέρω εγώ.
          meaning: I’ll bring them to you.
    ask-door-code:
      intent: ask_door_code
      target: Ποιος είναι ο κωδικός της πόρτας;
      english: What’s the door code?
      responses:
        - target: Σας τον έστειλα με μήνυμα.
          meaning: I’ve sent it to you in a message.
        - target: Δεν έχει κωδικό, μόνο κλειδί.
          meaning: There’s no code, just a key.
    ask-rental-steps:
      intent: ask_rental_steps
      target: Έχει σκαλιά μέχρι το διαμέρισμα;
      english: Are there any steps up to the flat?
      responses:
        - target: Ναι, καμιά εικοσαριά.
          meaning: Yes, about twenty.
        - target: Όχι, κανένα.
          meaning: No, none.
    need-passport:
      speakerRole: staff
      target: Χρειάζομαι τον αριθμό του διαβατηρίου για τη δήλωση.
      english: I need your passport number for the registration.
      responses:
        - target: Ορίστε.
          meaning: Here you are.
        - target: Θα σας τον στείλω.
          meaning: I’ll send it to you.
  In the house:
    water-heater:
      speakerRole: staff
      target: Κλείνετε τον θερμοσίφωνα πριν κάνετε μπάνιο.
      english: Switch the water heater off before you shower.
      responses:
        - target: Ποιος είναι ο διακόπτης;
          meaning: Which switch is it?
        - target: Πόση ώρα θέλει να ζεσταθεί;
          meaning: How long does it take to heat up?
    ask-appliance-use:
      intent: ask_appliance_use
      target: Πώς λειτουργεί {appliance};
      english: How does {appliance} work?
      slots: {appliance: appliance}
      responses:
        - target: Ελάτε να σας δείξω.
          meaning: Come, I’ll show you.
        - target: Θα σας στείλω οδηγίες.
          meaning: I’ll send you instructions.
    ask-rubbish-disposal:
      intent: ask_rubbish_disposal
      target: Πού πετάμε τα σκουπίδια;
      english: Where does the rubbish go?
      responses:
        - target: Στον κάδο στον δρόμο. Ο μπλε είναι για ανακύκλωση.
          meaning: In the street bin. The blue one is for recycling.
        - target: Αφήστε τα έξω, θα τα πάρω εγώ.
          meaning: Leave it outside and I’ll take it.
    ask-launderette:
      intent: ask_launderette
      target: Πού μπορώ να πλύνω τα ρούχα μου;
      english: Where can I wash my clothes?
      responses:
        - target: Έχει πλυντήριο στην αποθήκη.
          meaning: There’s a washing machine in the storeroom.
        - target: Έχει πλυντήριο σελφ σέρβις στο κέντρο.
          meaning: There’s a launderette in the centre.
    ask-leave-keys:
      intent: ask_leave_keys
      target: Πού αφήνω τα κλειδιά;
      english: Where do I leave the keys?
      responses:
        - target: Στο τραπέζι, και τραβήξτε την πόρτα.
          meaning: On the table, and pull the door shut.
        - target: Εκεί που τα βρήκατε.
          meaning: Where you found them.
    ask-barbecue-allowed:
      intent: ask_barbecue_allowed
      target: Μπορούμε να κάνουμε μπάρμπεκιου εδώ;
      english: Can we have a barbecue here?
      responses:
        - target: Ναι, αλλά μόνο στην ψησταριά.
          meaning: Yes, but only on the barbecue provided.
        - target: Όχι, υπάρχει κίνδυνος πυρκαγιάς.
          meaning: No, there’s a risk of wildfire.
    ask-deposit-return:
      intent: ask_deposit_return
      target: Πότε θα πάρω πίσω την εγγύηση;
      english: When do I get the deposit back?
      responses:
        - target: Όταν φύγετε, μετά τον έλεγχο.
          meaning: When you leave, after the inspection.
        - target: Σε λίγες μέρες, στην κάρτα σας.
          meaning: In a few days, on your card.
  Problems:
    report-power-cut:
      intent: report_power_cut
      target: Δεν έχουμε ρεύμα.
      english: There’s no electricity.
      responses:
        - target: Δείτε αν έπεσε η ασφάλεια.
          meaning: See if the fuse has tripped.
        - target: Έχει διακοπή σε όλη την περιοχή.
          meaning: There’s a power cut in the whole area.
    no-water:
      target: Κόπηκε το νερό.
      english: The water is off.
      responses:
        - target: Θα έρθει σε λίγες ώρες.
          meaning: It’ll be back in a few hours.
        - target: Θα κοιτάξω την αντλία.
          meaning: I’ll check the pump.
    report-water-leak:
      intent: report_water_leak
      target: Υπάρχει διαρροή νερού.
      english: There’s a water leak.
      responses:
        - target: Κλείστε τον γενικό του νερού, έρχομαι.
          meaning: Turn off the stopcock. I’m coming.
        - target: Από πού τρέχει;
          meaning: Where is it coming from?
          answers:
            - target: Από το μπάνιο.
              english: The bathroom.
            - target: Από την κουζίνα.
              english: The kitchen.
            - target: Από το ταβάνι.
              english: The ceiling.
    report-blocked-toilet:
      intent: report_blocked_toilet
      target: Βούλωσε η τουαλέτα.
      english: The toilet is blocked.
      responses:
        - target: Στέλνω υδραυλικό.
          meaning: I’ll send a plumber.
        - target: Μην τραβήξετε το καζανάκι.
          meaning: Don’t flush it.
    report-gas-smell:
      intent: report_gas_smell
      target: Μυρίζει γκάζι.
      english: I can smell gas.
      responses:
        - target: Βγείτε έξω και μην αγγίξετε διακόπτες.
          meaning: Go outside and don’t touch any switches.
        - target: Βγείτε όλοι, καλώ την πυροσβεστική.
          meaning: Everyone get out. I’m calling the fire brigade.
    report-locked-out:
      intent: report_locked_out
      target: Κλειδώθηκα απέξω.
      english: I’ve locked myself out.
      responses:
        - target: Έρχομαι με το δεύτερο κλειδί.
          meaning: I’m coming with the spare key.
        - target: Θα χρειαστεί κλειδαράς.
          meaning: We’ll need a locksmith.
  Hostels and campsites:
    ask-dorm-bed:
      intent: ask_dorm_bed
      target: Έχετε κρεβάτι σε κοιτώνα;
      english: Do you have a bed in a dorm?
      responses:
        - target: Για πόσα βράδια;
          meaning: For how many nights?
          answers:
            - target: Για {night_count}.
              english: For {night_count}.
              slots: {night_count: night_count}
            - target: Μόνο για απόψε.
              english: Just for tonight.
        - target: Είμαστε γεμάτοι.
          meaning: We’re full.
    ask-female-dorm:
      intent: ask_female_dorm
      target: Υπάρχει κοιτώνας μόνο για γυναίκες;
      english: Is there a women-only dorm?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Όχι, είναι όλοι μικτοί.
          meaning: No, they’re all mixed.
    ask-use-kitchen:
      intent: ask_use_kitchen
      target: Μπορώ να χρησιμοποιήσω την κουζίνα;
      english: Can I use the kitchen?
      responses:
        - target: Ναι, είναι κοινόχρηστη.
          meaning: Yes, it’s shared.
        - target: Μόνο το ψυγείο.
          meaning: Only the fridge.
    ask-camping-pitch:
      intent: ask_camping_pitch
      target: Έχετε θέση για σκηνή;
      english: Do you have a pitch for a tent?
      responses:
        - target: Ναι, για πόσα άτομα;
          meaning: Yes, for how many people?
          answers:
            - target: Για {person_count}.
              english: For {person_count}.
              slots: {person_count: person_count}
            - target: Μόνο για μένα.
              english: Just for me.
        - target: Μόνο χωρίς σκιά.
          meaning: Only without shade.
    ask-campervan-pitch:
      intent: ask_campervan_pitch
      target: Έχετε θέση για αυτοκινούμενο, με ρεύμα;
      english: Do you have a campervan pitch with electricity?
      responses:
        - target: Ναι, τριάντα ευρώ τη βραδιά.
          meaning: Yes, thirty euros a night.
        - target: Μόνο χωρίς ρεύμα.
          meaning: Only without electricity.
    ask-showers:
      intent: ask_showers
      target: Πού είναι τα ντους;
      english: Where are the showers?
      responses:
        - target: Δίπλα στις τουαλέτες.
          meaning: Next to the toilets.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
    ask-camper-service:
      intent: ask_camper_service
      target: Πού μπορώ να αδειάσω την τουαλέτα του αυτοκινούμενου και να γεμίσω νερό;
      english: Where can I empty the camper’s toilet and fill up with water?
      responses:
        - target: Υπάρχει ειδικό σημείο στην είσοδο.
          meaning: There’s a service point at the entrance.
        - target: Εδώ έχουμε μόνο νερό.
          meaning: We only have water here.
    ask-overnight-parking:
      intent: ask_overnight_parking
      target: Μπορούμε να μείνουμε εδώ τη νύχτα με το αυτοκινούμενο;
      english: Can we stay here overnight in the camper?
      responses:
        - target: Ναι, μπορείτε.
          meaning: Yes, you can.
        - target: Απαγορεύεται, πηγαίνετε σε κάμπινγκ.
          meaning: It’s not allowed; go to a campsite.
