note: >-
  Report a theft in person at the police station, with your passport, and ask for a written certificate for your insurer. The tourist police
  speak English and also take complaints about taxis, hotels and shops. Do not sign a statement that you cannot read. In an emergency call
  100 or 112.
sections:
  At the station:
    ask-police-station:
      intent: ask_police_station
      target: Πού είναι το αστυνομικό τμήμα;
      english: Where’s the police station?
      responses:
        - target: Πίσω από το δημαρχείο.
          meaning: Behind the town hall.
        - target: Δεν ξέρω, δεν είμαι από εδώ.
          meaning: I don’t know. I’m not from here.
    tourist-police:
      target: Υπάρχει τουριστική αστυνομία εδώ;
      english: Are there tourist police here?
      responses:
        - target: Ναι, στο ίδιο κτίριο.
          meaning: Yes, in the same building.
        - target: Όχι, θα σας εξυπηρετήσουμε εμείς.
          meaning: No, we’ll help you.
    what-happened:
      speakerRole: staff
      target: Τι συνέβη;
      english: What happened?
      responses:
        - target: Έκλεψαν {my_item}.
          meaning: Someone has stolen {my_item}.
          slots: {my_item: my_item}
        - target: Έχασα {my_item}.
          meaning: I’ve lost {my_item}.
          slots: {my_item: my_item=passport}
    report-theft:
      intent: report_theft
      target: Θέλω να δηλώσω μια κλοπή.
      english: I’d like to report a theft.
      responses:
        - target: Τι σας πήραν;
          meaning: What did they take?
          answers:
            - target: '{my_item}.'
              english: '{my_item}.'
              slots: {my_item: my_item}
            - target: Όλα μου τα πράγματα.
              english: All my things.
        - target: Καθίστε, θα δώσετε κατάθεση.
          meaning: Sit down. You’ll make a statement.
    ask-interpreter:
      intent: ask_interpreter
      target: Χρειάζομαι διερμηνέα.
      english: I need an interpreter.
      responses:
        - target: Για ποια γλώσσα;
          meaning: For which language?
          answers:
            - target: Για αγγλικά.
              english: English.
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
        - target: Θα χρειαστεί να περιμένετε.
          meaning: You’ll have to wait.
    ask-female-officer:
      intent: ask_female_officer
      target: Μπορώ να μιλήσω με γυναίκα αστυνομικό;
      english: Could I speak to a female officer?
      responses:
        - target: Ναι, τη φωνάζω.
          meaning: Yes, I’ll call her.
        - target: Δεν είναι καμία εδώ, θα καλέσουμε μία.
          meaning: There isn’t one here. We’ll send for one.
    ask-item-handed-in:
      intent: ask_item_handed_in
      target: Μήπως σας έφερε κανείς {my_item};
      english: Has anyone handed in {my_item}?
      slots: {my_item: my_item=phone}
      responses:
        - target: Μισό λεπτό να κοιτάξω.
          meaning: Just a moment while I look.
        - target: Όχι, αφήστε μας ένα τηλέφωνο.
          meaning: No, leave us a phone number.
    report-lost-dog:
      intent: report_lost_dog
      target: Μου έφυγε ο σκύλος. Μήπως τον είδατε;
      english: My dog has run away. Have you seen it?
      responses:
        - target: Έχετε φωτογραφία του;
          meaning: Do you have a photo of it?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Όχι, ρωτήστε και στον δήμο.
          meaning: No. Ask at the council too.
  What happened:
    state-incident-time:
      intent: state_incident_time
      target: Έγινε {past_day}, περίπου {at_time}.
      english: It happened {past_day} {at_time} or so.
      slots: {past_day: past_day, at_time: at_time=15:00}
      responses:
        - target: Πού ήσασταν;
          meaning: Where were you?
          answers:
            - target: Κοντά {place}.
              english: Near {place}.
              slots: {place: place}
            - target: Σας δείχνω στον χάρτη.
              english: I’ll show you on the map.
        - target: Το σημειώνω.
          meaning: I’ll note it down.
    state-incident-place:
      intent: state_incident_place
      target: Έγινε κοντά {place}.
      english: It happened near {place}.
      slots: {place: place=railway_station}
      responses:
        - target: Υπήρχαν μάρτυρες;
          meaning: Were there witnesses?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
            - target: Δεν ξέρω.
              english: I don’t know.
        - target: Θα δούμε αν έχει κάμερες.
          meaning: We’ll see if there are cameras.
    report-car-break-in:
      intent: report_car_break_in
      target: Διέρρηξαν το αυτοκίνητό μου.
      english: My car has been broken into.
      responses:
        - target: Είναι νοικιασμένο;
          meaning: Is it a hire car?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι, δικό μου.
              english: No, it’s mine.
        - target: Μην αγγίξετε τίποτα.
          meaning: Don’t touch anything.
    report-scam:
      intent: report_scam
      target: Με εξαπάτησαν.
      english: I’ve been scammed.
      responses:
        - target: Πόσα χρήματα δώσατε;
          meaning: How much money did you hand over?
          answers:
            - target: '{euros}.'
              english: '{euros}.'
              slots: {euros: euros=100}
            - target: Πήραν τα στοιχεία της κάρτας μου.
              english: They took my card details.
        - target: Ειδοποιήστε αμέσως την τράπεζα.
          meaning: Tell your bank at once.
    report-sexual-assault:
      intent: report_sexual_assault
      target: Δέχτηκα σεξουαλική επίθεση.
      english: I’ve been sexually assaulted.
      responses:
        - target: Εδώ είστε ασφαλής. Χρειάζεστε γιατρό;
          meaning: You’re safe here. Do you need a doctor?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Πρώτα θέλω διερμηνέα.
              english: I want an interpreter first.
        - target: Ελάτε να μιλήσουμε ιδιαιτέρως.
          meaning: Come and we’ll talk in private.
    ask-security-cameras:
      intent: ask_security_cameras
      target: Υπάρχουν κάμερες ασφαλείας εδώ;
      english: Are there security cameras here?
      responses:
        - target: Ναι, θα δούμε τι κατέγραψαν.
          meaning: Yes, we’ll see what they recorded.
        - target: Δυστυχώς όχι.
          meaning: Unfortunately not.
  Descriptions:
    describe-item-colour:
      intent: describe_item_colour
      target: Είναι σε {colour} χρώμα.
      english: It’s {colour}.
      slots: {colour: colour}
      responses:
        - target: Έχετε φωτογραφία;
          meaning: Do you have a photo?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Το σημειώνω.
          meaning: I’ll note it down.
    state-bag-contents:
      intent: state_bag_contents
      target: Μέσα είχα {my_small_item}.
      english: I had {my_small_item} in it.
      slots: {my_small_item: my_small_item}
      responses:
        - target: Κάτι άλλο;
          meaning: Anything else?
          answers:
            - target: Και {my_small_item}.
              english: And {my_small_item}.
              slots: {my_small_item: my_small_item=keys}
            - target: Όχι, τίποτα άλλο.
              english: No, nothing else.
        - target: Γράψτε τα όλα εδώ.
          meaning: Write it all down here.
    state-item-value:
      intent: state_item_value
      target: Αξίζει περίπου {euros}.
      english: It’s worth about {euros}.
      slots: {euros: euros=200}
      responses:
        - target: Έχετε απόδειξη αγοράς;
          meaning: Do you have proof of purchase?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Θα το γράψω στη δήλωση.
          meaning: I’ll put it in the report.
    describe-suspect:
      intent: describe_suspect
      target: Ήταν ένας άντρας περίπου {age}.
      english: It was a man of about {age}.
      slots: {age: age}
      responses:
        - target: Θα τον αναγνωρίζατε;
          meaning: Would you recognise him?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
        - target: Τι φορούσε;
          meaning: What was he wearing?
          answers:
            - target: Κάτι {colour}.
              english: Something {colour}.
              slots: {colour: colour}
            - target: Δεν θυμάμαι.
              english: I don’t remember.
    state-suspect-unseen:
      intent: state_suspect_unseen
      target: Δεν είδα ποιος ήταν.
      english: I didn’t see who it was.
      responses:
        - target: Θα γίνει μήνυση κατά αγνώστων.
          meaning: The complaint will be against persons unknown.
        - target: Πείτε μου όσα θυμάστε.
          meaning: Tell me whatever you remember.
  The report:
    parents-names:
      speakerRole: staff
      target: Όνομα πατέρα και μητέρας;
      english: Your father’s and mother’s first names?
      responses:
        - target: Θα σας τα γράψω.
          meaning: I’ll write them down for you.
        - target: Είναι απαραίτητο;
          meaning: Is that necessary?
    sign-statement:
      speakerRole: staff
      target: Υπογράψτε εδώ την κατάθεση.
      english: Sign your statement here.
      responses:
        - target: Πρώτα θέλω μετάφραση.
          meaning: I want a translation first.
        - target: Εντάξει.
          meaning: All right.
    ask-police-report-copy:
      intent: ask_police_report_copy
      target: Χρειάζομαι αντίγραφο της δήλωσης για την ασφάλειά μου.
      english: I need a copy of the report for my insurance.
      responses:
        - target: Θα σας δώσω βεβαίωση τώρα.
          meaning: I’ll give you a certificate now.
        - target: Περάστε αύριο να το πάρετε.
          meaning: Come by tomorrow to collect it.
    ask-form-help:
      intent: ask_form_help
      target: Με βοηθάτε να συμπληρώσω αυτό το έντυπο;
      english: Could you help me fill in this form?
      responses:
        - target: Ναι, θα το κάνουμε μαζί.
          meaning: Yes, we’ll do it together.
        - target: Περιμένετε λίγο, θα έρθει ο συνάδελφος.
          meaning: Wait a moment; my colleague will come.
    ask-contact-if-found:
      intent: ask_contact_if_found
      target: Αν βρεθεί, ειδοποιήστε με, παρακαλώ.
      english: Please contact me if it’s found.
      responses:
        - target: Γράψτε εδώ ένα τηλέφωνο.
          meaning: Write a phone number here.
        - target: Εντάξει, θα σας ειδοποιήσουμε.
          meaning: All right, we’ll let you know.
    ask-passport-photos:
      intent: ask_passport_photos
      target: Πού μπορώ να βγάλω φωτογραφίες για διαβατήριο;
      english: Where can I get passport photos?
      responses:
        - target: Έχει φωτογραφείο απέναντι.
          meaning: There’s a photographer’s across the road.
        - target: Θα βρείτε στο κέντρο.
          meaning: You’ll find somewhere in the centre.
  Being stopped:
    papers:
      speakerRole: staff
      target: Τα χαρτιά σας, παρακαλώ.
      english: Your papers, please.
      responses:
        - target: Ορίστε.
          meaning: Here you are.
        - target: Είναι στην τσάντα, να τα βγάλω;
          meaning: They’re in my bag. May I get them out?
    ask-reason-stopped:
      intent: ask_reason_stopped
      target: Γιατί με σταματήσατε;
      english: Why have I been stopped?
      responses:
        - target: Είναι τυπικός έλεγχος.
          meaning: It’s a routine check.
        - target: Ξεπεράσατε το όριο ταχύτητας.
          meaning: You were over the speed limit.
    state-passport-at-hotel:
      intent: state_passport_at_hotel
      target: Το διαβατήριό μου είναι στο ξενοδοχείο.
      english: My passport is at the hotel.
      responses:
        - target: Έχετε άλλο έγγραφο;
          meaning: Do you have another document?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Θα έρθετε στο τμήμα για εξακρίβωση.
          meaning: You’ll come to the station for an identity check.
    ask-fine-amount:
      intent: ask_fine_amount
      target: Πόσο είναι το πρόστιμο;
      english: How much is the fine?
      responses:
        - target: Εκατόν πενήντα ευρώ.
          meaning: A hundred and fifty euros.
        - target: Το γράφει η κλήση.
          meaning: It’s on the ticket.
    ask-lawyer:
      intent: ask_lawyer
      target: Θέλω δικηγόρο πριν υπογράψω οτιδήποτε.
      english: I want a lawyer before I sign anything.
      responses:
        - target: Είναι δικαίωμά σας.
          meaning: That’s your right.
        - target: Να ειδοποιήσουμε το προξενείο σας;
          meaning: Shall we notify your consulate?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
