note: >-
  Look for the green cross; pharmacists give advice on minor ailments, and even paracetamol is
  sold here rather than in supermarkets. Many close on some afternoons and at weekends, when the
  duty rota is posted on the door. Antibiotics need a prescription. The doses in these replies are
  only examples, so ask for yours in writing.
sections:
  Arriving:
    duty:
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
        - target: Εδώ και τρεις μέρες.
          meaning: For three days.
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
        - target: Ναι, στην πενικιλίνη.
          meaning: Yes, to penicillin.
        - target: Ναι, στην ασπιρίνη.
          meaning: Yes, to aspirin.
        - target: Όχι, απ’ όσο ξέρω.
          meaning: Not as far as I know.
  Symptoms:
    headache:
      target: Θέλω κάτι για τον πονοκέφαλο.
      english: I need something for a headache.
      responses:
        - target: Να σας δώσω παρακεταμόλη;
          meaning: Shall I give you paracetamol?
        - target: Μείνατε πολύ στον ήλιο;
          meaning: Were you in the sun for long?
    throat:
      target: Πονάει ο λαιμός μου.
      english: My throat hurts.
      responses:
        - target: Πάρτε αυτές τις παστίλιες.
          meaning: Take these lozenges.
        - target: Έχετε και πυρετό;
          meaning: Do you have a temperature too?
    cough:
      target: Έχω βήχα και συνάχι.
      english: I have a cough and a runny nose.
      responses:
        - target: Ξερό βήχα ή με φλέματα;
          meaning: A dry cough or with phlegm?
        - target: Θέλετε να κάνετε ένα τεστ;
          meaning: Would you like to do a test?
    fever:
      target: Το παιδί μου έχει πυρετό.
      english: My child has a temperature.
      responses:
        - target: Τι ηλικία έχει και πόσα κιλά είναι;
          meaning: What age, and how many kilos?
        - target: Καλύτερα να το δει παιδίατρος.
          meaning: A paediatrician had better see them.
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
        - target: Μασήστε ένα μετά το φαγητό.
          meaning: Chew one after food.
        - target: Έχετε και πόνο στο στήθος;
          meaning: Do you have chest pain too?
    constipation:
      target: Έχετε κάτι για τη δυσκοιλιότητα;
      english: Do you have something for constipation?
      responses:
        - target: Αυτό το σιρόπι είναι ήπιο.
          meaning: This syrup is gentle.
        - target: Χάπια ή υπόθετα;
          meaning: Tablets or suppositories?
    sunburn:
      target: Κάηκα από τον ήλιο.
      english: I’ve got sunburnt.
      responses:
        - target: Βάλτε αυτό και μείνετε στη σκιά.
          meaning: Apply this and stay in the shade.
        - target: Έχετε φουσκάλες;
          meaning: Do you have blisters?
    bite:
      target: Με τσίμπησε κάτι και πρήστηκε.
      english: Something bit me and it’s swollen.
      responses:
        - target: Βάλτε πάγο και αυτή την κρέμα.
          meaning: Apply ice and this cream.
        - target: Δυσκολεύεστε να αναπνεύσετε;
          meaning: Are you having trouble breathing?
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
        - target: Πάρτε ένα πριν το ταξίδι.
          meaning: Take one before the journey.
        - target: Θα οδηγήσετε μετά;
          meaning: Will you be driving afterwards?
    hay-fever:
      target: Θα ήθελα ένα αντιισταμινικό.
      english: I’d like an antihistamine.
      responses:
        - target: Χάπι ή αλοιφή;
          meaning: Tablet or ointment?
        - target: Ποιο παίρνετε συνήθως;
          meaning: Which do you usually take?
    ankle:
      target: Στραμπούληξα τον αστράγαλό μου.
      english: I’ve sprained my ankle.
      responses:
        - target: Θα σας δώσω ελαστικό επίδεσμο.
          meaning: I’ll give you an elastic bandage.
        - target: Αν δεν μπορείτε να πατήσετε το πόδι, θέλει ακτινογραφία.
          meaning: If you can’t stand on it, it needs an X-ray.
    cystitis:
      target: Νομίζω ότι έχω ουρολοίμωξη.
      english: I think I have a urinary infection.
      responses:
        - target: Για αντιβίωση χρειάζεστε συνταγή.
          meaning: You need a prescription for antibiotics.
        - target: Έχετε πυρετό ή πόνο στη μέση;
          meaning: Do you have a fever or lower back pain?
    tooth:
      target: Με πονάει ένα δόντι.
      english: I have toothache.
      responses:
        - target: Πάρτε παυσίπονο μέχρι να το δουν.
          meaning: Take a painkiller until it’s seen to.
        - target: Έχει οδοντίατρο από πάνω.
          meaning: There’s a dentist upstairs.
  Medicines and supplies:
    prescription:
      target: Χρειάζεται συνταγή γι’ αυτό;
      english: Does this need a prescription?
      responses:
        - target: Όχι, δίνεται ελεύθερα.
          meaning: No, it’s sold over the counter.
        - target: Ναι, πρέπει να το γράψει γιατρός.
          meaning: Yes, a doctor must prescribe it.
    equivalent:
      target: Μου τελείωσε αυτό, έχετε το αντίστοιχο;
      english: I’ve run out of this. Do you have the equivalent?
      responses:
        - target: Ναι, με την ίδια δραστική ουσία.
          meaning: Yes, with the same active ingredient.
        - target: Θα το παραγγείλω για αύριο.
          meaning: I’ll order it for tomorrow.
    morning-after:
      target: Χρειάζομαι το χάπι της επόμενης μέρας.
      english: I need the morning-after pill.
      responses:
        - target: Πόσες ώρες έχουν περάσει;
          meaning: How many hours has it been?
        - target: Ορίστε, πάρτε το όσο πιο σύντομα γίνεται.
          meaning: Here. Take it as soon as possible.
    sunscreen:
      target: Ένα αντηλιακό με δείκτη πενήντα.
      english: A factor fifty sun cream.
      responses:
        - target: Για πρόσωπο ή για σώμα;
          meaning: For face or body?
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
    plasters:
      target: Έχετε επιθέματα για φουσκάλες;
      english: Do you have blister plasters?
      responses:
        - target: Για φτέρνα ή για δάχτυλα;
          meaning: For heel or toes?
        - target: Μόνο απλά τσιρότα.
          meaning: Only ordinary plasters.
    lenses:
      target: Ένα υγρό για φακούς επαφής.
      english: Some contact lens solution.
      responses:
        - target: Το μικρό, για ταξίδι;
          meaning: The small travel one?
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
        - target: Είναι δίπλα στο ταμείο.
          meaning: They’re next to the till.
    formula:
      target: Έχετε βρεφικό γάλα σε σκόνη;
      english: Do you have powdered baby formula?
      responses:
        - target: Πόσων μηνών είναι το μωρό;
          meaning: How many months old is the baby?
        - target: Ναι, αλλά άλλη μάρκα.
          meaning: Yes, but a different brand.
  Instructions:
    dose:
      target: Πόσες φορές τη μέρα το παίρνω;
      english: How many times a day do I take it?
      responses:
        - target: Δύο, πρωί και βράδυ.
          meaning: Twice, morning and evening.
        - target: Μόνο μία φορά.
          meaning: Only once.
    food:
      target: Πριν ή μετά το φαγητό;
      english: Before or after food?
      responses:
        - target: Μετά, με γεμάτο στομάχι.
          meaning: After, on a full stomach.
        - target: Μισή ώρα πριν.
          meaning: Half an hour before.
    write-dose:
      target: Μου γράφετε τη δόση στο κουτί;
      english: Could you write the dose on the box?
      responses:
        - target: Ναι, θα τη γράψω στα αγγλικά.
          meaning: Yes, I’ll write it in English.
        - target: Τη γράφω, μην την ξεπεράσετε.
          meaning: I’m writing it. Don’t exceed it.
    drowsy:
      target: Φέρνει υπνηλία;
      english: Does it cause drowsiness?
      responses:
        - target: Ναι, μην οδηγήσετε.
          meaning: Yes, don’t drive.
        - target: Συνήθως όχι.
          meaning: Not usually.
    pregnant:
      target: Είμαι έγκυος, κάνει να το πάρω;
      english: I’m pregnant. Is it all right to take?
      responses:
        - target: Αυτό επιτρέπεται.
          meaning: This one is allowed.
        - target: Όχι, ρωτήστε πρώτα τον γιατρό σας.
          meaning: No, ask your doctor first.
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
    generic:
      target: Υπάρχει φτηνότερο γενόσημο;
      english: Is there a cheaper generic?
      responses:
        - target: Ναι, στη μισή τιμή.
          meaning: Yes, at half the price.
        - target: Αυτό είναι το πιο οικονομικό.
          meaning: This is the cheapest.
