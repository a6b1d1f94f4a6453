note: >-
  Look for the green cross; pharmacists give advice on minor ailments, and even paracetamol is sold here rather than in supermarkets. Many
  close on some afternoons and at weekends, when the duty rota is posted on the door. Antibiotics need a prescription. The doses in these
  replies are only examples, so ask for yours in writing.
sections:
  Arriving:
    duty:
      intent: ask_duty_pharmacy
      target: Ποιο φαρμακείο εφημερεύει απόψε;
      english: Which pharmacy is on duty tonight?
      responses:
        - target: Αυτό στην πλατεία.
          meaning: The one in the square.
        - target: Η λίστα είναι στην πόρτα.
          meaning: The list is on the door.
    help:
      speakerRole: staff
      target: Πείτε μου, τι έχετε;
      english: Tell me, what’s the matter?
      responses:
        - target: Δεν νιώθω καλά.
          meaning: I don’t feel well.
        - target: Πονάω εδώ.
          meaning: It hurts here.
    for-whom:
      speakerRole: staff
      target: Για εσάς είναι;
      english: Is it for you?
      responses:
        - target: Ναι, για μένα.
          meaning: Yes, for me.
        - target: Όχι, για ένα παιδί.
          meaning: No, for a child.
    since:
      speakerRole: staff
      target: Από πότε το έχετε;
      english: How long have you had it?
      responses:
        - target: Από χθες.
          meaning: Since yesterday.
        - target: Εδώ και {elapsed_time}.
          meaning: For {elapsed_time}.
          slots: {elapsed_time: elapsed_time=three_days}
    other-medicine:
      speakerRole: staff
      target: Παίρνετε άλλα φάρμακα;
      english: Are you taking other medicines?
      responses:
        - target: Ναι, αυτά εδώ.
          meaning: Yes, these.
        - target: Όχι, κανένα.
          meaning: No, none.
    allergies:
      speakerRole: staff
      target: Έχετε αλλεργία σε κάποιο φάρμακο;
      english: Are you allergic to any medicine?
      responses:
        - target: Ναι, {to_medicine}.
          meaning: Yes, to {to_medicine}.
          slots: {to_medicine: to_medicine}
        - target: Ναι, στην ασπιρίνη.
          meaning: Yes, to aspirin.
        - target: Όχι, απ’ όσο ξέρω.
          meaning: Not as far as I know.
    ask-private-word:
      intent: ask_private_word
      target: Μπορώ να σας μιλήσω ιδιαιτέρως;
      english: May I speak to you in private?
      responses:
        - target: Βεβαίως, ελάτε από εδώ.
          meaning: Certainly, come this way.
        - target: Μισό λεπτό να τελειώσω εδώ.
          meaning: Just a moment while I finish here.
  Medicines:
    ask-medicine-by-name:
      intent: ask_medicine_by_name
      target: Έχετε {medicine};
      english: Do you have {medicine}?
      slots: {medicine: medicine}
      responses:
        - target: Ναι, ορίστε.
          meaning: Yes, here you are.
        - target: Χρειάζεται συνταγή γιατρού.
          meaning: You need a doctor’s prescription.
        - target: Όχι, δεν έχουμε.
          meaning: No, we don’t.
    ask-painkiller:
      intent: ask_painkiller
      target: Χρειάζομαι ένα παυσίπονο.
      english: I need a painkiller.
      responses:
        - target: Παρακεταμόλη ή ιβουπροφαίνη;
          meaning: Paracetamol or ibuprofen?
          answers:
            - target: Παρακεταμόλη.
              english: Paracetamol.
            - target: Ιβουπροφαίνη.
              english: Ibuprofen.
        - target: Πού πονάτε;
          meaning: Where does it hurt?
          answers:
            - target: '{body_part}.'
              english: In {body_part}.
              slots: {body_part: body_part=head}
            - target: Εδώ.
              english: Here.
    report-medicine-run-out:
      intent: report_medicine_run_out
      target: Έμεινα χωρίς {medicine}.
      english: I’ve run out of {medicine}.
      slots: {medicine: medicine=insulin}
      responses:
        - target: Έχετε το κουτί ή τη συνταγή;
          meaning: Do you have the box or the prescription?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Πηγαίνετε στο κέντρο υγείας για συνταγή.
          meaning: Go to the health centre for a prescription.
    present-prescription:
      intent: present_prescription
      target: Έχω συνταγή από το εξωτερικό.
      english: I have a prescription from abroad.
      responses:
        - target: Δώστε μου να τη δω.
          meaning: Let me see it.
        - target: Για αυτό το φάρμακο χρειάζεται ελληνική συνταγή.
          meaning: This medicine needs a Greek prescription.
    prescription:
      intent: ask_prescription_needed
      target: Χρειάζεται συνταγή γι’ αυτό;
      english: Does this need a prescription?
      responses:
        - target: Όχι, δίνεται ελεύθερα.
          meaning: No, it’s sold over the counter.
        - target: Ναι, πρέπει να το γράψει γιατρός.
          meaning: Yes, a doctor must prescribe it.
    equivalent:
      intent: ask_equivalent_medicine
      target: Μου τελείωσε αυτό, έχετε το αντίστοιχο;
      english: I’ve run out of this. Do you have the equivalent?
      responses:
        - target: Ναι, με την ίδια δραστική ουσία.
          meaning: Yes, with the same active ingredient.
        - target: Θα το παραγγείλω για αύριο.
          meaning: I’ll order it for tomorrow.
    morning-after:
      intent: ask_morning_after_pill
      target: Χρειάζομαι το χάπι της επόμενης μέρας.
      english: I need the morning-after pill.
      responses:
        - target: Πόσες ώρες έχουν περάσει;
          meaning: How many hours has it been?
          answers:
            - target: Περίπου {hour_count}.
              english: About {hour_count}.
              slots: {hour_count: hour_count=12}
            - target: Πάνω από τρεις μέρες.
              english: More than three days.
        - target: Ορίστε, πάρτε το όσο πιο σύντομα γίνεται.
          meaning: Here. Take it as soon as possible.
    generic:
      target: Υπάρχει φτηνότερο γενόσημο;
      english: Is there a cheaper generic?
      responses:
        - target: Ναι, στη μισή τιμή.
          meaning: Yes, at half the price.
        - target: Αυτό είναι το πιο οικονομικό.
          meaning: This is the cheapest.
  Symptoms:
    headache:
      intent: ask_remedy_for_symptom
      target: Θέλω κάτι για {symptom}.
      english: I need something for {symptom}.
      slots: {symptom: remedy_symptom=headache}
      responses:
        - target: Είναι για εσάς;
          meaning: Is it for you?
          answers:
            - target: Ναι, για μένα.
              english: Yes, for me.
            - target: Όχι, για παιδί {child_age}.
              english: No, for a child aged {child_age}.
              slots: {child_age: child_age}
        - target: Πόσο καιρό το έχετε;
          meaning: How long have you had it?
          answers:
            - target: Εδώ και {elapsed_time}.
              english: For {elapsed_time}.
              slots: {elapsed_time: elapsed_time}
            - target: Από σήμερα.
              english: Since today.
    throat:
      intent: report_sore_throat
      target: Πονάει ο λαιμός μου.
      english: My throat hurts.
      responses:
        - target: Πάρτε αυτές τις παστίλιες.
          meaning: Take these lozenges.
        - target: Έχετε και πυρετό;
          meaning: Do you have a temperature too?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
    cough:
      intent: report_cold
      target: Έχω βήχα και συνάχι.
      english: I have a cough and a runny nose.
      responses:
        - target: Ξερό βήχα ή με φλέματα;
          meaning: A dry cough or with phlegm?
          answers:
            - target: Ξερό.
              english: Dry.
            - target: Με φλέματα.
              english: With phlegm.
        - target: Θέλετε να κάνετε ένα τεστ;
          meaning: Would you like to do a test?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    diarrhoea:
      target: Έχω διάρροια και εμετούς.
      english: I have diarrhoea and vomiting.
      responses:
        - target: Πάρτε ηλεκτρολύτες και πολλά υγρά.
          meaning: Take rehydration salts and plenty of fluids.
        - target: Αν δείτε αίμα ή έχετε πυρετό, πηγαίνετε σε γιατρό.
          meaning: If you see blood or have a fever, go to a doctor.
    heartburn:
      target: Έχω καούρα στο στομάχι.
      english: I have heartburn.
      responses:
        - target: Δοκιμάστε αυτό το αντιόξινο.
          meaning: Try this antacid.
        - target: Έχετε και πόνο στο στήθος;
          meaning: Do you have chest pain too?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
    constipation:
      target: Έχετε κάτι για τη δυσκοιλιότητα;
      english: Do you have something for constipation?
      responses:
        - target: Αυτό το σιρόπι είναι ήπιο.
          meaning: This syrup is gentle.
        - target: Χάπια ή υπόθετα;
          meaning: Tablets or suppositories?
          answers:
            - target: Χάπια.
              english: Tablets.
            - target: Υπόθετα.
              english: Suppositories.
    hay-fever:
      target: Θα ήθελα ένα αντιισταμινικό.
      english: I’d like an antihistamine.
      responses:
        - target: Χάπι ή αλοιφή;
          meaning: Tablet or ointment?
          answers:
            - target: Χάπι.
              english: A tablet.
            - target: Αλοιφή.
              english: Ointment.
        - target: Ποιο παίρνετε συνήθως;
          meaning: Which do you usually take?
          answers:
            - target: Παίρνω {medicine}.
              english: I take {medicine}.
              slots: {medicine: antihistamine}
            - target: Δεν θυμάμαι.
              english: I don’t remember.
    cystitis:
      target: Νομίζω ότι έχω ουρολοίμωξη.
      english: I think I have a urinary infection.
      responses:
        - target: Για αντιβίωση χρειάζεστε συνταγή.
          meaning: You need a prescription for antibiotics.
        - target: Έχετε πυρετό ή πόνο στη μέση;
          meaning: Do you have a fever or lower back pain?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
    tooth:
      target: Με πονάει ένα δόντι.
      english: I have toothache.
      responses:
        - target: Πάρτε παυσίπονο μέχρι να το δουν.
          meaning: Take a painkiller until it’s seen to.
        - target: Έχει οδοντίατρο από πάνω.
          meaning: There’s a dentist upstairs.
    report-diarrhoea:
      intent: report_diarrhoea
      target: Έχω διάρροια.
      english: I have diarrhoea.
      responses:
        - target: Πίνετε πολλά υγρά.
          meaning: Drink plenty of fluids.
        - target: Έχετε πυρετό ή είδατε αίμα;
          meaning: Do you have a fever, or have you seen blood?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
    report-urine-burning:
      intent: report_urine_burning
      target: Έχω τσούξιμο όταν ουρώ.
      english: It burns when I pee.
      responses:
        - target: Καλύτερα να σας δει γιατρός.
          meaning: You’d better see a doctor.
        - target: Έχετε και πυρετό;
          meaning: Do you have a temperature too?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
    report-mild-allergic-reaction:
      intent: report_mild_allergic_reaction
      target: Νομίζω ότι έχω αλλεργική αντίδραση.
      english: I think I’m having an allergic reaction.
      responses:
        - target: Δυσκολεύεστε να αναπνεύσετε ή να καταπιείτε;
          meaning: Are you having trouble breathing or swallowing?
          answers:
            - target: Ναι, καλέστε ασθενοφόρο!
              english: Yes, call an ambulance!
            - target: Όχι, έχω μόνο εξάνθημα και φαγούρα.
              english: No, I only have a rash and itching.
        - target: Πρέπει να σας δει γιατρός αμέσως.
          meaning: You need to see a doctor right away.
  Children:
    fever:
      intent: report_child_fever
      target: Το παιδί μου έχει πυρετό.
      english: My child has a temperature.
      responses:
        - target: Τι ηλικία έχει και πόσα κιλά είναι;
          meaning: What age, and how many kilos?
          answers:
            - target: Είναι {child_age} και ζυγίζει {kilo_count}.
              english: My child is {child_age} and weighs {kilo_count}.
              slots: {child_age: child_age, kilo_count: kilo_count}
            - target: Είναι {month_age} και ζυγίζει {kilo_count}.
              english: My baby is {month_age} old and weighs {kilo_count}.
              slots: {month_age: month_age, kilo_count: baby_kilo_count=8}
        - target: Καλύτερα να το δει παιδίατρος.
          meaning: A paediatrician had better see them.
    report-daughter-fever:
      intent: report_daughter_fever
      target: Η κόρη μου έχει πυρετό.
      english: My daughter has a fever.
      responses:
        - target: Τι ηλικία έχει και πόσα κιλά είναι;
          meaning: How old is she, and how much does she weigh?
          answers:
            - target: Είναι {child_age} και ζυγίζει {kilo_count}.
              english: She is {child_age} and weighs {kilo_count}.
              slots: {child_age: child_age, kilo_count: kilo_count}
            - target: Είναι {month_age} και ζυγίζει {kilo_count}.
              english: She is {month_age} old and weighs {kilo_count}.
              slots: {month_age: month_age, kilo_count: baby_kilo_count=8}
        - target: Καλύτερα να τη δει παιδίατρος.
          meaning: A paediatrician had better see her.
  Sun, sea and injuries:
    sunburn:
      intent: report_sunburn
      target: Κάηκα από τον ήλιο.
      english: I’ve got sunburnt.
      responses:
        - target: Βάλτε αυτό και μείνετε στη σκιά.
          meaning: Apply this and stay in the shade.
        - target: Έχετε φουσκάλες;
          meaning: Do you have blisters?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
    bite:
      intent: report_swollen_bite
      target: Με τσίμπησε κάτι και πρήστηκε.
      english: Something bit me and it’s swollen.
      responses:
        - target: Βάλτε πάγο και αυτή την κρέμα.
          meaning: Apply ice and this cream.
        - target: Δυσκολεύεστε να αναπνεύσετε;
          meaning: Are you having trouble breathing?
          answers:
            - target: Ναι, καλέστε ασθενοφόρο!
              english: Yes, call an ambulance!
            - target: Όχι, αναπνέω κανονικά.
              english: No, I’m breathing normally.
    urchin:
      target: Πάτησα αχινό.
      english: I stepped on a sea urchin.
      responses:
        - target: Να δω αν έμειναν αγκάθια.
          meaning: Let me see if any spines are left.
        - target: Είναι βαθιά, θέλει γιατρό.
          meaning: They’re deep. It needs a doctor.
    ear:
      target: Πονάει το αυτί μου μετά το κολύμπι.
      english: My ear hurts after swimming.
      responses:
        - target: Μην το βρέξετε για λίγες μέρες.
          meaning: Keep it dry for a few days.
        - target: Να το δει γιατρός πριν βάλετε σταγόνες.
          meaning: Have a doctor look before using drops.
    seasick:
      target: Χρειάζομαι χάπια για τη ναυτία.
      english: I need travel sickness tablets.
      responses:
        - target: Ορίστε, θα σας γράψω τη δόση.
          meaning: Here you are. I’ll write down the dose.
        - target: Θα οδηγήσετε μετά;
          meaning: Will you be driving afterwards?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
    ankle:
      target: Στραμπούληξα τον αστράγαλό μου.
      english: I’ve sprained my ankle.
      responses:
        - target: Θα σας δώσω ελαστικό επίδεσμο.
          meaning: I’ll give you an elastic bandage.
        - target: Αν δεν μπορείτε να πατήσετε το πόδι, θέλει ακτινογραφία.
          meaning: If you can’t stand on it, it needs an X-ray.
  Supplies:
    ask-toiletry:
      intent: ask_toiletry
      target: Ψάχνω {toiletry}.
      english: I’m looking for {toiletry}.
      slots: {toiletry: toiletry}
      responses:
        - target: Ελάτε να σας δείξω.
          meaning: Come, I’ll show you.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
    sunscreen:
      target: Ένα αντηλιακό με δείκτη πενήντα.
      english: A factor fifty sun cream.
      responses:
        - target: Για πρόσωπο ή για σώμα;
          meaning: For face or body?
          answers:
            - target: Για πρόσωπο.
              english: For the face.
            - target: Για σώμα.
              english: For the body.
        - target: Αυτό κάνει και για παιδιά.
          meaning: This one suits children too.
    repellent:
      target: Ποιο είναι καλό για τα κουνούπια;
      english: Which is good against mosquitoes?
      responses:
        - target: Αυτό το σπρέι κρατάει ώρες.
          meaning: This spray lasts for hours.
        - target: Είναι για μωρό;
          meaning: Is it for a baby?
          answers:
            - target: Ναι, είναι {month_age}.
              english: Yes, {month_age} old.
              slots: {month_age: month_age}
            - target: Όχι, για ενήλικα.
              english: No, for an adult.
    plasters:
      intent: ask_blister_plasters
      target: Έχετε επιθέματα για φουσκάλες;
      english: Do you have blister plasters?
      responses:
        - target: Για φτέρνα ή για δάχτυλα;
          meaning: For heel or toes?
          answers:
            - target: Για φτέρνα.
              english: For the heel.
            - target: Για δάχτυλα.
              english: For toes.
        - target: Μόνο απλά τσιρότα.
          meaning: Only ordinary plasters.
    lenses:
      target: Ένα υγρό για φακούς επαφής.
      english: Some contact lens solution.
      responses:
        - target: Το μικρό, για ταξίδι;
          meaning: The small travel one?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, το μεγάλο.
              english: No, the large one.
        - target: Θα βρείτε στα οπτικά.
          meaning: You’ll find it at the optician’s.
    tampons:
      target: Πού έχετε τα ταμπόν και τις σερβιέτες;
      english: Where are the tampons and sanitary towels?
      responses:
        - target: Στο ράφι πίσω σας.
          meaning: On the shelf behind you.
        - target: Σας τα φέρνω εγώ.
          meaning: I’ll get them for you.
    condoms:
      target: Ένα κουτί προφυλακτικά.
      english: A box of condoms.
      responses:
        - target: Μικρό ή μεγάλο κουτί;
          meaning: A small or large box?
          answers:
            - target: Μικρό.
              english: Small.
            - target: Μεγάλο.
              english: Large.
        - target: Είναι δίπλα στο ταμείο.
          meaning: They’re next to the till.
    formula:
      target: Έχετε βρεφικό γάλα σε σκόνη;
      english: Do you have powdered baby formula?
      responses:
        - target: Πόσων μηνών είναι το μωρό;
          meaning: How many months old is the baby?
          answers:
            - target: Είναι {month_age}.
              english: '{month_age} old.'
              slots: {month_age: month_age}
            - target: Είναι νεογέννητο.
              english: It’s a newborn.
        - target: Ναι, αλλά άλλη μάρκα.
          meaning: Yes, but a different brand.
  Instructions:
    ask-dose:
      intent: ask_dose
      target: Πόσο παίρνω και κάθε πότε;
      english: How much do I take, and how often?
      responses:
        - target: Ένα χάπι, πρωί και βράδυ.
          meaning: One tablet, morning and evening.
        - target: Θα σας το γράψω στο κουτί.
          meaning: I’ll write it on the box for you.
    dose:
      answerInput: dose
      target: Πόσες φορές τη μέρα το παίρνω;
      english: How many times a day do I take it?
      responses:
        - target: Δύο, πρωί και βράδυ.
          meaning: Twice, morning and evening.
        - target: Μόνο μία φορά.
          meaning: Only once.
    food:
      intent: ask_take_with_food
      target: Πριν ή μετά το φαγητό;
      english: Before or after food?
      responses:
        - target: Μετά, με γεμάτο στομάχι.
          meaning: After, on a full stomach.
        - target: Μισή ώρα πριν.
          meaning: Half an hour before.
    write-dose:
      answerInput: dose
      target: Μου γράφετε τη δόση στο κουτί;
      english: Could you write the dose on the box?
      responses:
        - target: Ναι, θα τη γράψω στα αγγλικά.
          meaning: Yes, I’ll write it in English.
        - target: Τη γράφω, μην την ξεπεράσετε.
          meaning: I’m writing it. Don’t exceed it.
    drowsy:
      intent: ask_drowsiness
      target: Φέρνει υπνηλία;
      english: Does it cause drowsiness?
      responses:
        - target: Ναι, μην οδηγήσετε.
          meaning: Yes, don’t drive.
        - target: Συνήθως όχι.
          meaning: Not usually.
    alcohol:
      target: Κάνει να πιω αλκοόλ με αυτό το φάρμακο;
      english: Is it all right to drink alcohol with this medicine?
      responses:
        - target: Όχι, καθόλου αλκοόλ.
          meaning: No, no alcohol at all.
        - target: Καλύτερα να το αποφύγετε.
          meaning: Better to avoid it.
    fridge:
      target: Θέλει ψυγείο;
      english: Does it need refrigerating?
      responses:
        - target: Ναι, αφού το ανοίξετε.
          meaning: Yes, once you open it.
        - target: Όχι, απλώς μακριά από τον ήλιο.
          meaning: No, just keep it out of the sun.
    doctor:
      target: Πρέπει να με δει γιατρός;
      english: Should I see a doctor?
      responses:
        - target: Ναι, πηγαίνετε σήμερα στο κέντρο υγείας.
          meaning: Yes, go to the health centre today.
        - target: Μόνο αν δεν περάσει σε δύο μέρες.
          meaning: Only if it hasn’t cleared in two days.
  Can I take it?:
    ask-child-suitable:
      intent: ask_child_suitable
      target: Κάνει για παιδί {child_age};
      english: Is this suitable for a child aged {child_age}?
      slots: {child_age: child_age}
      responses:
        - target: Πόσα κιλά είναι;
          meaning: How much does the child weigh?
          answers:
            - target: '{kilo_count}.'
              english: '{kilo_count}.'
              slots: {kilo_count: kilo_count}
            - target: Δεν ξέρω.
              english: I don’t know.
        - target: Όχι, δεν κάνει για αυτή την ηλικία.
          meaning: No, it isn’t suitable at that age.
        - target: Ναι, θα σας γράψω τη δόση.
          meaning: Yes, I’ll write down the dose.
    ask-drug-interaction:
      intent: ask_drug_interaction
      target: Μπορώ να το πάρω μαζί με {medicine};
      english: Can I take this with {medicine}?
      slots: {medicine: taken_medicine=warfarin}
      responses:
        - target: Όχι, μην τα πάρετε μαζί.
          meaning: No, don’t take them together.
        - target: Ναι, μπορείτε.
          meaning: Yes, you can.
        - target: Ρωτήστε πρώτα τον γιατρό σας.
          meaning: Ask your doctor first.
    pregnant:
      intent: ask_safe_in_pregnancy
      target: Είμαι έγκυος, κάνει να το πάρω;
      english: I’m pregnant. Is it all right to take?
      responses:
        - target: Αυτό επιτρέπεται.
          meaning: This one is allowed.
        - target: Όχι, ρωτήστε πρώτα τον γιατρό σας.
          meaning: No, ask your doctor first.
    ask-safe-breastfeeding:
      intent: ask_safe_breastfeeding
      target: Θηλάζω, κάνει να το πάρω;
      english: I’m breastfeeding. Is it all right to take?
      responses:
        - target: Ναι, επιτρέπεται στον θηλασμό.
          meaning: Yes, it’s allowed while breastfeeding.
        - target: Όχι, ρωτήστε πρώτα τον γιατρό σας.
          meaning: No, ask your doctor first.
    state-diabetes:
      intent: state_diabetes
      target: Έχω διαβήτη.
      english: I have diabetes.
      responses:
        - target: Κάνετε ινσουλίνη;
          meaning: Do you use insulin?
          answers:
            - target: Ναι, κάνω ινσουλίνη.
              english: Yes, I use insulin.
            - target: Όχι, παίρνω χάπια.
              english: No, I take tablets.
            - target: Όχι, δεν παίρνω φάρμακα.
              english: No, I don’t take any medicine.
        - target: Θα σας δώσω κάτι χωρίς ζάχαρη.
          meaning: I’ll give you something sugar-free.
