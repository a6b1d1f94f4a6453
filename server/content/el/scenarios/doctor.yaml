note: >-
  Towns and islands have a public health centre, the “kéntro yías”, and private doctors often see visitors the same day. In big cities
  hospitals take emergencies by rota, so ask which one is on duty. Bring your passport, health insurance card and medicine boxes, and keep
  every receipt. For an ambulance call 166 or 112.
sections:
  Reception:
    what-brings-you:
      speakerRole: staff
      target: Τι σας συμβαίνει;
      english: What’s the matter?
      responses:
        - target: Έχω {symptom}.
          meaning: I have {symptom}.
          slots: {symptom: symptom}
        - target: Έχω πόνο {body_part}.
          meaning: I have a pain in {body_part}.
          slots: {body_part: body_part}
    have-appointment:
      speakerRole: staff
      target: Έχετε ραντεβού;
      english: Do you have an appointment?
      responses:
        - target: Ναι, {at_time}.
          meaning: Yes, {at_time}.
          slots: {at_time: at_time=10:00}
        - target: Όχι, μπορώ να περιμένω;
          meaning: No. Can I wait?
    book-doctor-appointment:
      intent: book_doctor_appointment
      target: Θα ήθελα ένα ραντεβού όσο πιο σύντομα γίνεται.
      english: I’d like an appointment as soon as possible.
      responses:
        - target: Ελάτε σήμερα στις έξι.
          meaning: Come today at six.
        - target: Είναι επείγον;
          meaning: Is it urgent?
          answers:
            - target: Ναι, είναι επείγον.
              english: Yes, it’s urgent.
            - target: Όχι, μπορώ και αύριο.
              english: No, tomorrow would do.
    ask-english-speaking-doctor:
      intent: ask_english_speaking_doctor
      target: Υπάρχει γιατρός που μιλάει αγγλικά;
      english: Is there a doctor who speaks English?
      responses:
        - target: Ναι, περιμένετε λίγο.
          meaning: Yes, wait a moment.
        - target: Όχι τώρα, θα βρούμε κάποιον να μεταφράσει.
          meaning: Not now. We’ll find someone to translate.
    ask-female-doctor:
      intent: ask_female_doctor
      target: Μπορεί να με δει γυναίκα γιατρός;
      english: Could I see a female doctor?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Σήμερα όχι, αλλά θα είναι μαζί μια νοσηλεύτρια.
          meaning: Not today, but a female nurse will be present.
    ask-doctor-visit:
      intent: ask_doctor_visit
      target: Μπορεί να έρθει γιατρός στο ξενοδοχείο μου;
      english: Can a doctor come to my hotel?
      responses:
        - target: Ναι, σε ποια διεύθυνση;
          meaning: Yes, at what address?
          answers:
            - target: Είμαστε {address}.
              english: We’re at {address}.
              slots: {address: address}
            - target: Σας δίνω κάποιον από εδώ.
              english: I’ll pass you to a local.
        - target: Όχι, πρέπει να έρθετε εσείς.
          meaning: No, you have to come here.
    state-urgent-case:
      intent: state_urgent_case
      target: Είναι επείγον.
      english: It’s urgent.
      responses:
        - target: Περάστε αμέσως.
          meaning: Come straight in.
        - target: Πηγαίνετε στα επείγοντα του νοσοκομείου.
          meaning: Go to the hospital’s emergency department.
    present-health-insurance:
      intent: present_health_insurance
      target: Ορίστε τα στοιχεία της ασφάλισής μου.
      english: Here are my health insurance details.
      responses:
        - target: Και το διαβατήριο, παρακαλώ.
          meaning: And your passport, please.
        - target: Πληρώνετε εδώ και τα ζητάτε από την ασφάλεια.
          meaning: You pay here and claim it from your insurer.
    public-or-private:
      target: Είναι δημόσιο ή ιδιωτικό ιατρείο;
      english: Is this a public or a private surgery?
      responses:
        - target: Δημόσιο.
          meaning: Public.
        - target: Ιδιωτικό, η επίσκεψη πληρώνεται.
          meaning: Private. You pay for the consultation.
    ask-consultation-cost:
      intent: ask_consultation_cost
      target: Πόσο κοστίζει η επίσκεψη;
      english: How much is the consultation?
      responses:
        - target: Πενήντα ευρώ.
          meaning: Fifty euros.
        - target: Με την ευρωπαϊκή κάρτα ασφάλισης δεν πληρώνετε.
          meaning: With the European health insurance card you don’t pay.
  Symptoms:
    report-unwell:
      intent: report_unwell
      target: Δεν νιώθω καλά.
      english: I feel unwell.
      responses:
        - target: Τι ακριβώς έχετε;
          meaning: What exactly is wrong?
          answers:
            - target: Έχω {symptom}.
              english: I have {symptom}.
              slots: {symptom: symptom=nausea}
            - target: Νιώθω αδυναμία.
              english: I feel weak.
        - target: Ξαπλώστε να σας εξετάσω.
          meaning: Lie down so I can examine you.
    report-pain-here:
      intent: report_pain_here
      target: Πονάω εδώ.
      english: It hurts here.
      responses:
        - target: Πονάει όταν πιέζω;
          meaning: Does it hurt when I press?
          answers:
            - target: Ναι, πολύ.
              english: Yes, a lot.
            - target: Λίγο.
              english: A little.
            - target: Όχι.
              english: No.
        - target: Ξαπλώστε να σας εξετάσω.
          meaning: Lie down so I can examine you.
    report-body-part-pain:
      intent: report_body_part_pain
      target: Έχω πόνο {body_part}.
      english: I have a pain in {body_part}.
      slots: {body_part: body_part}
      responses:
        - target: Πόσο δυνατός είναι, από το ένα ως το δέκα;
          meaning: How bad is it, from one to ten?
          answers:
            - target: Περίπου {score}.
              english: About {score}.
              slots: {score: pain_score}
            - target: Δεν αντέχεται.
              english: It’s unbearable.
        - target: Πόσο καιρό το έχετε;
          meaning: How long have you had it?
          answers:
            - target: Εδώ και {elapsed_time}.
              english: For {elapsed_time}.
              slots: {elapsed_time: elapsed_time}
            - target: Από σήμερα.
              english: Since today.
    report-symptom:
      intent: report_symptom
      target: Έχω {symptom}.
      english: I have {symptom}.
      slots: {symptom: symptom}
      responses:
        - target: Πόσο καιρό το έχετε;
          meaning: How long have you had it?
          answers:
            - target: Εδώ και {elapsed_time}.
              english: For {elapsed_time}.
              slots: {elapsed_time: elapsed_time}
            - target: Από σήμερα.
              english: Since today.
        - target: Πήρατε κάποιο φάρμακο;
          meaning: Have you taken any medicine?
          answers:
            - target: Ναι, πήρα {medicine}.
              english: Yes, I took {medicine}.
              slots: {medicine: taken_medicine=paracetamol}
            - target: Όχι, τίποτα.
              english: No, nothing.
    state-symptom-duration:
      intent: state_symptom_duration
      target: Το έχω εδώ και {elapsed_time}.
      english: I’ve had it for {elapsed_time}.
      slots: {elapsed_time: elapsed_time}
      responses:
        - target: Χειροτερεύει;
          meaning: Is it getting worse?
          answers:
            - target: Ναι, χειροτερεύει.
              english: Yes, it’s getting worse.
            - target: Όχι, είναι το ίδιο.
              english: No, it’s the same.
        - target: Θα κάνουμε εξετάσεις αίματος.
          meaning: We’ll do blood tests.
    report-vomiting:
      intent: report_vomiting
      target: Κάνω συνέχεια εμετό.
      english: I keep vomiting.
      responses:
        - target: Μπορείτε να κρατήσετε υγρά;
          meaning: Can you keep fluids down?
          answers:
            - target: Ναι, λίγα.
              english: Yes, a little.
            - target: Όχι, τίποτα.
              english: No, nothing.
        - target: Θα σας βάλουμε ορό.
          meaning: We’ll put you on a drip.
    report-dizziness:
      intent: report_dizziness
      target: Ζαλίζομαι.
      english: I feel dizzy.
      responses:
        - target: Καθίστε να σας πάρω την πίεση.
          meaning: Sit down and I’ll take your blood pressure.
        - target: Λιποθυμήσατε;
          meaning: Did you faint?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
    report-heatstroke:
      intent: report_heatstroke
      target: Νομίζω ότι είναι θερμοπληξία.
      english: I think it’s heatstroke.
      responses:
        - target: Πρέπει να ρίξουμε αμέσως τη θερμοκρασία.
          meaning: We must bring the temperature down at once.
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
    report-baby-not-drinking:
      intent: report_baby_not_drinking
      target: Το μωρό μου είναι άρρωστο και δεν πίνει τίποτα.
      english: My baby is ill and won’t drink.
      responses:
        - target: Πόσων μηνών είναι;
          meaning: How many months old?
          answers:
            - target: Είναι {month_age}.
              english: '{month_age} old.'
              slots: {month_age: month_age}
            - target: Είναι νεογέννητο.
              english: It’s a newborn.
        - target: Πρέπει να το δει αμέσως παιδίατρος.
          meaning: A paediatrician must see the baby at once.
    report-panic-attack:
      intent: report_panic_attack
      target: Παθαίνω κρίση πανικού.
      english: I’m having a panic attack.
      responses:
        - target: Είμαι δίπλα σας, πάρτε αργές ανάσες.
          meaning: I’m right here. Take slow breaths.
        - target: Το έχετε ξαναπάθει;
          meaning: Has it happened before?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι, πρώτη φορά.
              english: No, it’s the first time.
  Injuries:
    report-possible-fracture:
      intent: report_possible_fracture
      target: Νομίζω ότι είναι κάταγμα.
      english: I think it’s broken.
      responses:
        - target: Θα βγάλουμε ακτινογραφία.
          meaning: We’ll take an X-ray.
        - target: Μπορείτε να το κουνήσετε;
          meaning: Can you move it?
          answers:
            - target: Λίγο.
              english: A little.
            - target: Όχι, καθόλου.
              english: No, not at all.
    report-twisted-ankle:
      intent: report_twisted_ankle
      target: Στραμπούληξα τον αστράγαλό μου.
      english: I’ve twisted my ankle.
      responses:
        - target: Μπορείτε να πατήσετε το πόδι;
          meaning: Can you stand on it?
          answers:
            - target: Ναι, αλλά πονάει.
              english: Yes, but it hurts.
            - target: Όχι.
              english: No.
        - target: Χρειάζεται πάγο και ξεκούραση.
          meaning: It needs ice and rest.
    report-head-injury:
      intent: report_head_injury
      target: Χτύπησα το κεφάλι μου.
      english: I hit my head.
      responses:
        - target: Χάσατε τις αισθήσεις σας;
          meaning: Did you lose consciousness?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
            - target: Δεν θυμάμαι.
              english: I don’t remember.
        - target: Πρέπει να κάνετε αξονική.
          meaning: You need a CT scan.
    report-cut:
      intent: report_cut
      target: Κόπηκα.
      english: I’ve cut myself.
      responses:
        - target: Χρειάζεται ράμματα.
          meaning: It needs stitches.
        - target: Έχετε κάνει εμβόλιο τετάνου τα τελευταία δέκα χρόνια;
          meaning: Have you had a tetanus jab in the last ten years?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
            - target: Δεν θυμάμαι.
              english: I don’t remember.
    report-burn:
      intent: report_burn
      target: Κάηκα.
      english: I’ve burnt myself.
      responses:
        - target: Βάλτε το κάτω από δροσερό τρεχούμενο νερό.
          meaning: Hold it under cool running water.
        - target: Από τι;
          meaning: On what?
          answers:
            - target: Από καυτό νερό.
              english: Hot water.
            - target: Από εξάτμιση.
              english: An exhaust pipe.
            - target: Από φωτιά.
              english: A flame.
    report-dog-bite:
      intent: report_dog_bite
      target: Με δάγκωσε σκύλος.
      english: I’ve been bitten by a dog.
      responses:
        - target: Ήταν αδέσποτος;
          meaning: Was it a stray?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
            - target: Δεν ξέρω.
              english: I don’t know.
        - target: Θα καθαρίσω την πληγή και θα δούμε για εμβόλια.
          meaning: I’ll clean the wound and we’ll see about vaccinations.
    report-tick-bite:
      intent: report_tick_bite
      target: Με τσίμπησε τσιμπούρι.
      english: I’ve been bitten by a tick.
      responses:
        - target: Μην το πειράξετε, θα το βγάλω εγώ.
          meaning: Don’t touch it. I’ll remove it.
        - target: Αν ανεβάσετε πυρετό ή βγάλετε εξάνθημα, ελάτε αμέσως.
          meaning: If you get a fever or a rash, come at once.
  Medical history:
    any-conditions:
      speakerRole: staff
      target: Έχετε κάποιο πρόβλημα υγείας;
      english: Do you have any medical conditions?
      responses:
        - target: Ναι, έχω {condition}.
          meaning: Yes, I have {condition}.
          slots: {condition: condition=asthma}
        - target: Όχι, κανένα.
          meaning: No, none.
    state-condition:
      intent: state_condition
      target: Έχω {condition}.
      english: I have {condition}.
      slots: {condition: condition}
      responses:
        - target: Παίρνετε φάρμακα γι’ αυτό;
          meaning: Do you take medicine for it?
          answers:
            - target: Ναι, αυτά εδώ.
              english: Yes, these.
            - target: Όχι.
              english: No.
        - target: Το σημειώνω.
          meaning: I’ll note it down.
    state-pregnancy:
      intent: state_pregnancy
      target: Είμαι {pregnancy_weeks} έγκυος.
      english: I’m {pregnancy_weeks} pregnant.
      slots: {pregnancy_weeks: pregnancy_weeks}
      responses:
        - target: Έχετε πόνο ή αιμορραγία;
          meaning: Do you have any pain or bleeding?
          answers:
            - target: Έχω πόνο.
              english: I have pain.
            - target: Έχω αιμορραγία.
              english: I’m bleeding.
            - target: Όχι.
              english: No.
        - target: Θα σας δει γυναικολόγος.
          meaning: A gynaecologist will see you.
    state-regular-medicine:
      intent: state_regular_medicine
      target: Παίρνω κάθε μέρα {medicine}.
      english: I take {medicine} every day.
      slots: {medicine: taken_medicine=metformin}
      responses:
        - target: Σε τι δόση;
          meaning: At what dose?
          answers:
            - target: Σας δείχνω το κουτί.
              english: I’ll show you the box.
            - target: Δεν θυμάμαι.
              english: I don’t remember.
        - target: Το σημειώνω.
          meaning: I’ll note it down.
    state-medicine-allergy:
      intent: state_medicine_allergy
      target: Έχω αλλεργία {to_medicine}.
      english: I’m allergic to {to_medicine}.
      slots: {to_medicine: to_medicine}
      responses:
        - target: Τι αντίδραση παθαίνετε;
          meaning: What reaction do you get?
          answers:
            - target: Βγάζω εξάνθημα.
              english: I get a rash.
            - target: Πρήζομαι και δεν μπορώ να αναπνεύσω.
              english: I swell up and can’t breathe.
        - target: Το γράφω στον φάκελο.
          meaning: I’ll put it in your notes.
    state-no-allergies:
      intent: state_no_allergies
      target: Δεν έχω αλλεργίες, απ’ όσο ξέρω.
      english: I have no allergies that I know of.
      responses:
        - target: Το σημειώνω.
          meaning: I’ll note it down.
        - target: Αν νιώσετε κάτι περίεργο, πείτε το αμέσως.
          meaning: If you feel anything odd, say so at once.
  The examination:
    deep-breath:
      speakerRole: staff
      target: Πάρτε βαθιά ανάσα.
      english: Take a deep breath.
      responses:
        - target: Εντάξει.
          meaning: All right.
        - target: Πονάω όταν αναπνέω.
          meaning: It hurts when I breathe.
    ask-condition-serious:
      intent: ask_condition_serious
      target: Είναι σοβαρό;
      english: Is it serious?
      responses:
        - target: Όχι, θα περάσει σε λίγες μέρες.
          meaning: No, it’ll clear up in a few days.
        - target: Χρειάζονται εξετάσεις για να ξέρουμε.
          meaning: We need tests to know.
    ask-contagious:
      intent: ask_contagious
      target: Είναι κολλητικό;
      english: Is it contagious?
      responses:
        - target: Ναι, αποφύγετε τις επαφές.
          meaning: Yes, avoid contact with others.
        - target: Όχι, δεν κολλάει.
          meaning: No, it isn’t catching.
    ask-hospital-needed:
      intent: ask_hospital_needed
      target: Πρέπει να πάω στο νοσοκομείο;
      english: Do I need to go to hospital?
      responses:
        - target: Ναι, τώρα αμέσως.
          meaning: Yes, right now.
        - target: Μόνο αν χειροτερέψετε.
          meaning: Only if you get worse.
    ask-fit-to-fly:
      intent: ask_fit_to_fly
      target: Κάνει να ταξιδέψω με αεροπλάνο;
      english: Is it all right for me to fly?
      responses:
        - target: Ναι, μπορείτε.
          meaning: Yes, you can.
        - target: Όχι ακόμα, πρέπει να σας ξαναδώ.
          meaning: Not yet. I need to see you again.
    ask-new-prescription:
      intent: ask_new_prescription
      target: Μου γράφετε συνταγή για {medicine};
      english: Could you write me a prescription for {medicine}?
      slots: {medicine: medicine=insulin}
      responses:
        - target: Έχετε την παλιά συνταγή;
          meaning: Do you have your old prescription?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Πρέπει να το γράψει ειδικός γιατρός.
          meaning: A specialist has to prescribe it.
    ask-contact-family:
      intent: ask_contact_family
      target: Τηλεφωνήστε στην οικογένειά μου, παρακαλώ.
      english: Please call my family.
      responses:
        - target: Σε ποιον αριθμό;
          meaning: On what number?
          answers:
            - target: Θα σας τον γράψω.
              english: I’ll write it down for you.
            - target: Είναι στο κινητό μου.
              english: It’s on my phone.
        - target: Τους ειδοποιήσαμε ήδη.
          meaning: We’ve already told them.
    ask-insurance-papers:
      intent: ask_insurance_papers
      target: Χρειάζομαι γνωμάτευση και απόδειξη για την ασφάλειά μου.
      english: I need a report and a receipt for my insurance.
      responses:
        - target: Θα σας τα ετοιμάσω στα αγγλικά.
          meaning: I’ll prepare them in English.
        - target: Ζητήστε τα από τη γραμματεία.
          meaning: Ask for them at the office.
  Dentist:
    need-dentist:
      intent: need_dentist
      target: Χρειάζομαι οδοντίατρο. Έχω δυνατό πονόδοντο.
      english: I need a dentist. I have bad toothache.
      responses:
        - target: Ελάτε το απόγευμα.
          meaning: Come this afternoon.
        - target: Έχετε πρήξιμο ή πυρετό;
          meaning: Do you have swelling or a fever?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
    report-broken-tooth:
      intent: report_broken_tooth
      target: Έσπασα ένα δόντι.
      english: I’ve broken a tooth.
      responses:
        - target: Ανοίξτε το στόμα να δω.
          meaning: Open your mouth so I can see.
        - target: Πρέπει να βγει.
          meaning: It has to come out.
    report-lost-filling:
      intent: report_lost_filling
      target: Μου έφυγε ένα σφράγισμα.
      english: A filling has come out.
      responses:
        - target: Θα βάλω ένα προσωρινό.
          meaning: I’ll put in a temporary one.
        - target: Θέλετε αναισθησία;
          meaning: Do you want an anaesthetic?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
  In hospital:
    ask-accompany-patient:
      intent: ask_accompany_patient
      target: Μπορώ να συνοδεύσω τον ασθενή;
      english: Can I come with the patient?
      responses:
        - target: Ναι, επιτρέπεται ένας συνοδός.
          meaning: Yes, one companion is allowed.
        - target: Δυστυχώς δεν γίνεται.
          meaning: I’m afraid that isn’t possible.
    ask-find-patient:
      intent: ask_find_patient
      target: Ψάχνω έναν συγγενή μου που τον έφεραν εδώ.
      english: I’m looking for a relative who was brought here.
      responses:
        - target: Πώς λέγεται;
          meaning: What’s the name?
          answers:
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
            - target: Ορίστε η ταυτότητα.
              english: Here’s the identity card.
        - target: Ρωτήστε στα επείγοντα.
          meaning: Ask in the emergency department.
    ask-discharge-time:
      intent: ask_discharge_time
      target: Πότε θα πάρω εξιτήριο;
      english: When can I leave the hospital?
      responses:
        - target: Μπορείτε να φύγετε σήμερα.
          meaning: You can leave today.
        - target: Εξαρτάται από τις εξετάσεις.
          meaning: It depends on the tests.
  Pets:
    need-vet:
      intent: need_vet
      target: Το κατοικίδιό μου είναι άρρωστο. Πού θα βρω κτηνίατρο;
      english: My pet is ill. Where can I find a vet?
      responses:
        - target: Έχει κτηνιατρείο εδώ κοντά.
          meaning: There’s a vet’s surgery nearby.
        - target: Μισό λεπτό να ρωτήσω.
          meaning: Just a moment while I ask.
