note: >-
  Call 112 for any emergency; it is free and operators speak English. You can also dial 166 for an ambulance, 100 for the police, 199 for
  fire and 108 for the coastguard. Say where you are first, and follow any 112 alert on your phone about wildfires or floods.
sections:
  Getting help:
    help:
      intent: shout_help
      target: Βοήθεια!
      english: Help!
      responses:
        - target: Έρχομαι! Τι έγινε;
          meaning: I’m coming! What happened?
          answers:
            - target: Χρειάζομαι ασθενοφόρο!
              english: I need an ambulance!
            - target: Χρειάζομαι την αστυνομία!
              english: I need the police!
        - target: Πού είστε;
          meaning: Where are you?
          answers:
            - target: Εδώ είμαι!
              english: I’m here!
            - target: Είμαστε {address}.
              english: We’re at {address}.
              slots: {address: address}
    ambulance:
      intent: call_ambulance
      target: Καλέστε ασθενοφόρο!
      english: Call an ambulance!
      responses:
        - target: Παίρνω τώρα.
          meaning: I’m calling now.
        - target: Έρχεται ήδη.
          meaning: It’s already on its way.
    police:
      intent: call_police
      target: Καλέστε την αστυνομία!
      english: Call the police!
      responses:
        - target: Παίρνω το εκατό.
          meaning: I’m dialling one hundred.
        - target: Μείνετε εδώ μαζί μου.
          meaning: Stay here with me.
    fire:
      intent: report_fire
      target: Φωτιά! Καλέστε την πυροσβεστική!
      english: Fire! Call the fire brigade!
      responses:
        - target: Βγείτε όλοι έξω!
          meaning: Everybody out!
        - target: Είναι κανείς μέσα;
          meaning: Is anyone inside?
          answers:
            - target: Ναι, είναι κάποιος μέσα!
              english: Yes, someone is inside!
            - target: Όχι, βγήκαν όλοι.
              english: No, everyone is out.
            - target: Δεν ξέρω.
              english: I don’t know.
    drowning:
      intent: report_drowning
      target: Κάποιος πνίγεται στη θάλασσα!
      english: Someone is drowning in the sea!
      responses:
        - target: Πού; Δείξτε μου!
          meaning: Where? Show me!
        - target: Καλώ το λιμενικό.
          meaning: I’m calling the coastguard.
    location:
      speakerRole: staff
      target: Πού ακριβώς βρίσκεστε;
      english: Where exactly are you?
      responses:
        - target: Δεν ξέρω, σας δίνω κάποιον από εδώ.
          meaning: I don’t know. I’ll pass you to a local.
        - target: Είμαστε {address}.
          meaning: We’re at {address}.
          slots: {address: address}
    interpreter:
      target: Χρειάζομαι κάποιον που μιλάει αγγλικά.
      english: I need someone who speaks English.
      responses:
        - target: Μην κλείσετε, σας συνδέω.
          meaning: Don’t hang up. I’m connecting you.
        - target: Φωνάζω συνάδελφο.
          meaning: I’ll get a colleague.
    state-emergency-location:
      intent: state_emergency_location
      target: Είμαστε {address}.
      english: We’re at {address}.
      slots: {address: address}
      responses:
        - target: Έρχεται βοήθεια, μείνετε στη γραμμή.
          meaning: Help is coming. Stay on the line.
        - target: Σε ποια περιοχή;
          meaning: In which area?
          answers:
            - target: Δεν ξέρω.
              english: I don’t know.
            - target: Σας δίνω κάποιον από εδώ.
              english: I’ll pass you to a local.
    ask-use-phone:
      intent: ask_use_phone
      target: Μπορώ να χρησιμοποιήσω το τηλέφωνό σας; Είναι επείγον.
      english: May I use your phone? It’s an emergency.
      responses:
        - target: Ναι, ορίστε.
          meaning: Yes, here you are.
        - target: Πείτε μου τον αριθμό, θα πάρω εγώ.
          meaning: Tell me the number and I’ll call.
    doctor:
      intent: need_doctor
      target: Χρειάζομαι γιατρό αμέσως.
      english: I need a doctor immediately.
      responses:
        - target: Καθίστε, τον καλώ.
          meaning: Sit down. I’m calling one.
        - target: Θα σας πάω στο κέντρο υγείας.
          meaning: I’ll take you to the health centre.
    hospital:
      intent: ask_emergency_department
      target: Ποιο νοσοκομείο εφημερεύει;
      english: Which hospital is taking emergencies today?
      responses:
        - target: Το γενικό, πηγαίνετε στα επείγοντα.
          meaning: The general. Go to A and E.
        - target: Στο νησί έχει μόνο κέντρο υγείας.
          meaning: The island only has a health centre.
    accident:
      intent: report_accident
      target: Έγινε τροχαίο, υπάρχουν τραυματίες.
      english: There’s been a road accident. People are hurt.
      responses:
        - target: Πόσοι είναι;
          meaning: How many?
          answers:
            - target: '{person_count}.'
              english: '{person_count}.'
              slots: {person_count: person_count}
            - target: Δεν ξέρω.
              english: I don’t know.
        - target: Μην τους μετακινήσετε.
          meaning: Don’t move them.
  Life in danger:
    not-breathing:
      intent: report_not_breathing
      target: Δεν αναπνέει! Φέρτε απινιδωτή!
      english: They’re not breathing! Bring a defibrillator!
      responses:
        - target: Τρέχω να τον φέρω!
          meaning: I’m running to get it!
        - target: Αρχίστε συμπιέσεις, καλώ ασθενοφόρο.
          meaning: Start compressions. I’m calling an ambulance.
    ask-defibrillator:
      intent: ask_defibrillator
      target: Φέρτε απινιδωτή!
      english: Get a defibrillator!
      responses:
        - target: Τρέχω να τον φέρω!
          meaning: I’m running to get it!
        - target: Δεν έχουμε, συνεχίστε τις συμπιέσεις!
          meaning: We don’t have one. Keep doing compressions!
    report-cannot-breathe:
      intent: report_cannot_breathe
      target: Δεν μπορώ να αναπνεύσω.
      english: I can’t breathe.
      responses:
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
        - target: Έχετε άσθμα ή αλλεργία;
          meaning: Do you have asthma or an allergy?
          answers:
            - target: Άσθμα.
              english: Asthma.
            - target: Αλλεργία.
              english: An allergy.
            - target: Όχι.
              english: No.
    report-choking:
      intent: report_choking
      target: Κάποιος πνίγεται, κάτι του στάθηκε στον λαιμό!
      english: Someone is choking! Something is stuck in their throat!
      responses:
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
        - target: Μπορεί να βήξει;
          meaning: Can they cough?
          answers:
            - target: Ναι, βήχει.
              english: Yes, they’re coughing.
            - target: Όχι, δεν μπορεί!
              english: No, they can’t!
    report-unconscious:
      intent: report_unconscious
      target: Κάποιος έχασε τις αισθήσεις του.
      english: Someone is unconscious.
      responses:
        - target: Αναπνέει;
          meaning: Are they breathing?
          answers:
            - target: Ναι, αναπνέει.
              english: Yes, they’re breathing.
            - target: Όχι, δεν αναπνέει!
              english: No, they’re not breathing!
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
    conscious:
      speakerRole: staff
      target: Έχει τις αισθήσεις του;
      english: Is he conscious?
      responses:
        - target: Ναι, μιλάει.
          meaning: Yes, he’s talking.
        - target: Όχι, δεν αντιδρά.
          meaning: No, he isn’t responding.
    chest:
      intent: report_chest_pain
      target: Έχω δυνατό πόνο στο στήθος.
      english: I have severe chest pain.
      responses:
        - target: Μην κουνιέστε, καλώ ασθενοφόρο.
          meaning: Don’t move. I’m calling an ambulance.
        - target: Πότε άρχισε;
          meaning: When did it start?
          answers:
            - target: Μόλις τώρα.
              english: Just now.
            - target: Πριν από {elapsed_time}.
              english: '{elapsed_time} ago.'
              slots: {elapsed_time: elapsed_time=half_an_hour}
    report-stroke:
      intent: report_stroke
      target: Νομίζω ότι είναι εγκεφαλικό.
      english: I think it’s a stroke.
      responses:
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
        - target: Πότε άρχισαν τα συμπτώματα;
          meaning: When did the symptoms start?
          answers:
            - target: Μόλις τώρα.
              english: Just now.
            - target: Πριν από {elapsed_time}.
              english: '{elapsed_time} ago.'
              slots: {elapsed_time: elapsed_time=half_an_hour}
            - target: Δεν ξέρω.
              english: I don’t know.
    report-anaphylaxis:
      intent: report_anaphylaxis
      target: Είναι σοβαρή αλλεργική αντίδραση. Χρειαζόμαστε αδρεναλίνη.
      english: It’s a severe allergic reaction. We need adrenaline.
      responses:
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
        - target: Έχετε μαζί σας ένεση αδρεναλίνης;
          meaning: Do you have an adrenaline injector with you?
          answers:
            - target: Ναι, στην τσάντα.
              english: Yes, in the bag.
            - target: Όχι, καλέστε ασθενοφόρο!
              english: No, call an ambulance!
    anaphylaxis:
      target: Παθαίνω αλλεργικό σοκ, δεν μπορώ να αναπνεύσω.
      english: I’m going into anaphylactic shock. I can’t breathe.
      responses:
        - target: Έχετε ένεση αδρεναλίνης;
          meaning: Do you have an adrenaline injector?
          answers:
            - target: Ναι, στην τσάντα μου.
              english: Yes, in my bag.
            - target: Όχι, καλέστε ασθενοφόρο!
              english: No, call an ambulance!
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
    injector:
      intent: locate_adrenaline_pen
      target: Η ένεση αδρεναλίνης είναι στην τσάντα μου.
      english: My adrenaline injector is in my bag.
      responses:
        - target: Τη βρήκα. Στον μηρό;
          meaning: I’ve found it. In the thigh?
          answers:
            - target: Ναι, στο έξω μέρος του μηρού.
              english: Yes, in the outer thigh.
            - target: Δώστε τη σε μένα.
              english: Give it to me.
        - target: Σε ποια τσέπη;
          meaning: In which pocket?
          answers:
            - target: Στην μπροστινή.
              english: The front one.
            - target: Στη μέσα τσέπη.
              english: The inside pocket.
    report-heavy-bleeding:
      intent: report_heavy_bleeding
      target: Κάποιος αιμορραγεί πολύ.
      english: Someone is bleeding heavily.
      responses:
        - target: Πιέστε δυνατά την πληγή.
          meaning: Press hard on the wound.
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
  Medical:
    diabetes:
      intent: report_low_blood_sugar
      target: Έχω διαβήτη και μου έπεσε το ζάχαρο. Χρειάζομαι ζάχαρη.
      english: I have diabetes and my blood sugar is low. I need sugar.
      responses:
        - target: Πιείτε αυτόν τον χυμό.
          meaning: Drink this juice.
        - target: Να καλέσω γιατρό;
          meaning: Shall I call a doctor?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Πρώτα δώστε μου ζάχαρη.
              english: Give me sugar first.
    heatstroke:
      target: Νομίζω ότι έπαθε θερμοπληξία.
      english: I think they have heatstroke.
      responses:
        - target: Γρήγορα στη σκιά, καλώ ασθενοφόρο.
          meaning: Into the shade, quickly. I’m calling an ambulance.
        - target: Φέρνω νερό και πάγο.
          meaning: I’ll bring water and ice.
    insurance:
      speakerRole: staff
      target: Έχετε ασφάλιση;
      english: Do you have insurance?
      responses:
        - target: Ναι, ορίστε η κάρτα υγείας.
          meaning: Yes, here’s my health insurance card.
        - target: Έχω ταξιδιωτική ασφάλεια.
          meaning: I have travel insurance.
    report-seizure:
      intent: report_seizure
      target: Κάποιος έχει σπασμούς.
      english: Someone is having a seizure.
      responses:
        - target: Μην του βάλετε τίποτα στο στόμα.
          meaning: Don’t put anything in their mouth.
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
    report-asthma-attack:
      intent: report_asthma_attack
      target: Έχω κρίση άσθματος. Χρειάζομαι το εισπνεόμενο φάρμακό μου.
      english: I’m having an asthma attack. I need my inhaler.
      responses:
        - target: Πού το έχετε;
          meaning: Where is it?
          answers:
            - target: Στην τσάντα μου.
              english: In my bag.
            - target: Δεν το έχω μαζί μου.
              english: I don’t have it with me.
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
    report-poisoning:
      intent: report_poisoning
      target: Το παιδί μου κατάπιε κάτι δηλητηριώδες.
      english: My child has swallowed something poisonous.
      responses:
        - target: Τι κατάπιε;
          meaning: What did they swallow?
          answers:
            - target: Αυτό εδώ.
              english: This one here.
            - target: Δεν ξέρω.
              english: I don’t know.
        - target: Μην προκαλέσετε εμετό, καλώ ασθενοφόρο.
          meaning: Don’t make them vomit. I’m calling an ambulance.
    report-fall:
      intent: report_fall
      target: Έπεσα και δεν μπορώ να σηκωθώ.
      english: I’ve fallen and can’t get up.
      responses:
        - target: Μην κουνιέστε, φέρνω βοήθεια.
          meaning: Don’t move. I’ll get help.
        - target: Χτυπήσατε στο κεφάλι;
          meaning: Did you hit your head?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
            - target: Δεν ξέρω.
              english: I don’t know.
    report-pregnancy-emergency:
      intent: report_pregnancy_emergency
      target: Είμαι έγκυος και χρειάζομαι επειγόντως βοήθεια.
      english: I’m pregnant and need urgent help.
      responses:
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
        - target: Πόσων εβδομάδων είστε;
          meaning: How many weeks are you?
          answers:
            - target: '{pregnancy_weeks}.'
              english: '{pregnancy_weeks}.'
              slots: {pregnancy_weeks: pregnancy_weeks}
            - target: Δεν ξέρω.
              english: I don’t know.
    ask-person-ok:
      intent: ask_person_ok
      target: Είστε καλά; Χρειάζεστε βοήθεια;
      english: Are you all right? Do you need help?
      responses:
        - target: Καλά είμαι, ευχαριστώ.
          meaning: I’m fine, thank you.
        - target: Δεν είμαι καλά, καλέστε ασθενοφόρο.
          meaning: I’m not all right. Call an ambulance.
  Police and safety:
    attacked:
      intent: report_assault
      target: Μου επιτέθηκαν.
      english: I’ve been attacked.
      responses:
        - target: Εδώ είστε ασφαλής. Χτυπήσατε;
          meaning: You’re safe here. Are you hurt?
          answers:
            - target: Ναι, χρειάζομαι γιατρό.
              english: Yes, I need a doctor.
            - target: Όχι, δεν χτύπησα.
              english: No, I’m not hurt.
        - target: Καλώ την αστυνομία.
          meaning: I’m calling the police.
    leave-me:
      intent: say_leave_me_alone
      target: Αφήστε με ήσυχο!
      feminineForm: Αφήστε με ήσυχη!
      english: Leave me alone!
      responses:
        - target: Εντάξει, φεύγω.
          meaning: All right, I’m going.
        - target: Σας ενοχλεί; Θέλετε βοήθεια;
          meaning: Is this person bothering you? Do you want help?
          answers:
            - target: Ναι, καλέστε την αστυνομία.
              english: Yes, call the police.
            - target: Ναι, μείνετε μαζί μου.
              english: Yes, stay with me.
    lost:
      target: Χάθηκα στο μονοπάτι και δεν έχω νερό.
      english: I’m lost on the trail and have no water.
      responses:
        - target: Μείνετε εκεί που είστε.
          meaning: Stay where you are.
        - target: Τι βλέπετε γύρω σας;
          meaning: What can you see around you?
          answers:
            - target: Βλέπω τη θάλασσα.
              english: I can see the sea.
            - target: Βλέπω ένα εκκλησάκι.
              english: I can see a chapel.
            - target: Μόνο βράχια και δέντρα.
              english: Only rocks and trees.
    evacuate:
      intent: ask_evacuation_route
      target: Πρέπει να εκκενώσουμε την περιοχή; Προς τα πού πάμε;
      english: Do we have to evacuate the area? Which way do we go?
      responses:
        - target: Ναι, τώρα, προς την παραλία.
          meaning: Yes, now, towards the beach.
        - target: Όχι ακόμα, περιμένετε οδηγίες.
          meaning: Not yet. Wait for instructions.
    earthquake:
      target: Έγινε σεισμός, πού να πάμε;
      english: There’s been an earthquake. Where should we go?
      responses:
        - target: Σε ανοιχτό χώρο, μακριά από κτίρια.
          meaning: To open ground, away from buildings.
        - target: Μακριά από τη θάλασσα, προς τα ψηλά.
          meaning: Away from the sea, to high ground.
    say-do-not-touch:
      intent: say_do_not_touch
      target: Μη με αγγίζετε!
      english: Don’t touch me!
      responses:
        - target: Συγγνώμη, φεύγω.
          meaning: Sorry, I’m going.
        - target: Καλώ την αστυνομία.
          meaning: I’m calling the police.
    report-being-followed:
      intent: report_being_followed
      target: Κάποιος με ακολουθεί.
      english: Someone is following me.
      responses:
        - target: Μπείτε μέσα και μείνετε εδώ.
          meaning: Come inside and stay here.
        - target: Καλώ την αστυνομία.
          meaning: I’m calling the police.
    shout-warning:
      intent: shout_warning
      target: Προσοχή!
      english: Look out!
      responses:
        - target: Ευχαριστώ, δεν το είδα!
          meaning: Thanks, I didn’t see it!
        - target: Τι έγινε;
          meaning: What’s happened?
          answers:
            - target: Είναι επικίνδυνο!
              english: It’s dangerous!
            - target: Έρχεται αυτοκίνητο!
              english: There’s a car coming!
    ask-stay-for-safety:
      intent: ask_stay_for_safety
      isWidgetEligible: false
      target: Δεν νιώθω ασφαλής. Μπορώ να μείνω εδώ μαζί σας;
      english: I don’t feel safe. Can I stay here with you?
      responses:
        - target: Φυσικά, μείνετε εδώ.
          meaning: Of course, stay here.
        - target: Να καλέσω την αστυνομία;
          meaning: Shall I call the police?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
  Missing or stolen:
    child:
      target: Έχασα το παιδί μου!
      english: I’ve lost my child!
      responses:
        - target: Τι φοράει;
          meaning: What are they wearing?
          answers:
            - target: Φοράει κάτι {colour}.
              english: Something {colour}.
              slots: {colour: colour=red}
            - target: Σας δείχνω φωτογραφία.
              english: I’ll show you a photo.
        - target: Πού το είδατε τελευταία φορά;
          meaning: Where did you last see them?
          answers:
            - target: Εδώ, πριν από {short_duration}.
              english: Here, {short_duration} ago.
              slots: {short_duration: short_duration}
            - target: Σας δείχνω στον χάρτη.
              english: I’ll show you on the map.
    report-missing-son:
      intent: report_missing_son
      target: Δεν βρίσκω τον γιο μου.
      english: I can’t find my son.
      responses:
        - target: Πόσων χρονών είναι;
          meaning: How old is he?
          answers:
            - target: Είναι {child_age}.
              english: He’s {child_age}.
              slots: {child_age: child_age}
            - target: Είναι ενήλικος.
              english: He’s an adult.
        - target: Καλώ την αστυνομία.
          meaning: I’m calling the police.
    report-missing-daughter:
      intent: report_missing_daughter
      target: Δεν βρίσκω την κόρη μου.
      english: I can’t find my daughter.
      responses:
        - target: Πόσων χρονών είναι;
          meaning: How old is she?
          answers:
            - target: Είναι {child_age}.
              english: She’s {child_age}.
              slots: {child_age: child_age}
            - target: Είναι ενήλικη.
              english: She’s an adult.
        - target: Καλώ την αστυνομία.
          meaning: I’m calling the police.
    shout-thief:
      intent: shout_thief
      target: Κλέφτης! Πιάστε τον!
      english: Thief! Stop him!
      responses:
        - target: Προς τα πού πήγε;
          meaning: Which way did he go?
          answers:
            - target: Προς τα εκεί!
              english: That way!
            - target: Δεν είδα.
              english: I didn’t see.
        - target: Καλώ την αστυνομία.
          meaning: I’m calling the police.
    stolen:
      intent: report_stolen_item
      target: Έκλεψαν {my_item}.
      english: Someone has stolen {my_item}.
      slots: {my_item: my_item}
      responses:
        - target: Πού και πότε έγινε;
          meaning: Where and when did it happen?
          answers:
            - target: Εδώ, πριν από {short_duration}.
              english: Here, {short_duration} ago.
              slots: {short_duration: short_duration}
            - target: Δεν ξέρω.
              english: I don’t know.
        - target: Δηλώστε το αμέσως στην αστυνομία.
          meaning: Report it to the police at once.
    passport:
      intent: report_lost_item
      target: Έχασα {my_item}.
      english: I’ve lost {my_item}.
      slots: {my_item: my_item=passport}
      responses:
        - target: Δηλώστε το στο αστυνομικό τμήμα.
          meaning: Report it at the police station.
        - target: Ρωτήστε και στα απολεσθέντα.
          meaning: Ask at lost property too.
    contact-embassy:
      intent: contact_embassy
      target: Πρέπει να επικοινωνήσω με την πρεσβεία μου.
      english: I need to contact my embassy.
      responses:
        - target: Από ποια χώρα είστε;
          meaning: Which country are you from?
          answers:
            - target: '{from_country}.'
              english: '{from_country}.'
              slots: {from_country: from_country}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
        - target: Θα σας βρω το τηλέφωνο.
          meaning: I’ll find you the number.
