note: >-
  Call 112 for any emergency; it is free and operators speak English. You can also dial 166 for an
  ambulance, 100 for the police, 199 for fire and 108 for the coastguard. Say where you are first,
  and follow any 112 alert on your phone about wildfires or floods.
sections:
  Getting help:
    help:
      target: Βοήθεια!
      english: Help!
      responses:
        - target: Έρχομαι! Τι έγινε;
          meaning: I’m coming! What happened?
        - target: Πού είστε;
          meaning: Where are you?
    ambulance:
      target: Καλέστε ασθενοφόρο!
      english: Call an ambulance!
      responses:
        - target: Παίρνω τώρα.
          meaning: I’m calling now.
        - target: Έρχεται ήδη.
          meaning: It’s already on its way.
    police:
      target: Καλέστε την αστυνομία!
      english: Call the police!
      responses:
        - target: Παίρνω το εκατό.
          meaning: I’m dialling one hundred.
        - target: Μείνετε εδώ μαζί μου.
          meaning: Stay here with me.
    fire:
      target: Φωτιά! Καλέστε την πυροσβεστική!
      english: Fire! Call the fire brigade!
      responses:
        - target: Βγείτε όλοι έξω!
          meaning: Everybody out!
        - target: Είναι κανείς μέσα;
          meaning: Is anyone inside?
    drowning:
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
        - target: Θα σας διαβάσω τη διεύθυνση.
          meaning: I’ll read you the address.
    interpreter:
      target: Χρειάζομαι κάποιον που μιλάει αγγλικά.
      english: I need someone who speaks English.
      responses:
        - target: Μην κλείσετε, σας συνδέω.
          meaning: Don’t hang up. I’m connecting you.
        - target: Φωνάζω συνάδελφο.
          meaning: I’ll get a colleague.
  Medical:
    doctor:
      target: Χρειάζομαι γιατρό αμέσως.
      english: I need a doctor immediately.
      responses:
        - target: Καθίστε, τον καλώ.
          meaning: Sit down. I’m calling one.
        - target: Θα σας πάω στο κέντρο υγείας.
          meaning: I’ll take you to the health centre.
    not-breathing:
      target: Δεν αναπνέει! Φέρτε απινιδωτή!
      english: They’re not breathing! Bring a defibrillator!
      responses:
        - target: Τρέχω να τον φέρω!
          meaning: I’m running to get it!
        - target: Αρχίστε συμπιέσεις, καλώ ασθενοφόρο.
          meaning: Start compressions. I’m calling an ambulance.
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
      target: Έχω δυνατό πόνο στο στήθος.
      english: I have severe chest pain.
      responses:
        - target: Μην κουνιέστε, καλώ ασθενοφόρο.
          meaning: Don’t move. I’m calling an ambulance.
        - target: Πότε άρχισε;
          meaning: When did it start?
    anaphylaxis:
      target: Παθαίνω αλλεργικό σοκ, δεν μπορώ να αναπνεύσω.
      english: I’m going into anaphylactic shock. I can’t breathe.
      responses:
        - target: Έχετε ένεση αδρεναλίνης;
          meaning: Do you have an adrenaline injector?
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
    injector:
      target: Η ένεση αδρεναλίνης είναι στην τσάντα μου.
      english: My adrenaline injector is in my bag.
      responses:
        - target: Τη βρήκα. Στον μηρό;
          meaning: I’ve found it. In the thigh?
        - target: Σε ποια τσέπη;
          meaning: In which pocket?
    diabetes:
      target: Έχω διαβήτη και μου έπεσε το ζάχαρο.
      english: I have diabetes and my blood sugar is low.
      responses:
        - target: Πιείτε αυτόν τον χυμό.
          meaning: Drink this juice.
        - target: Να καλέσω γιατρό;
          meaning: Shall I call a doctor?
    heatstroke:
      target: Νομίζω ότι έπαθε θερμοπληξία.
      english: I think they have heatstroke.
      responses:
        - target: Γρήγορα στη σκιά, καλώ ασθενοφόρο.
          meaning: Into the shade, quickly. I’m calling an ambulance.
        - target: Φέρνω νερό και πάγο.
          meaning: I’ll bring water and ice.
    accident:
      target: Έγινε τροχαίο, υπάρχουν τραυματίες.
      english: There’s been a road accident. People are hurt.
      responses:
        - target: Πόσοι είναι;
          meaning: How many?
        - target: Μην τους μετακινήσετε.
          meaning: Don’t move them.
    hospital:
      target: Ποιο νοσοκομείο εφημερεύει;
      english: Which hospital is taking emergencies today?
      responses:
        - target: Το γενικό, πηγαίνετε στα επείγοντα.
          meaning: The general. Go to A and E.
        - target: Στο νησί έχει μόνο κέντρο υγείας.
          meaning: The island only has a health centre.
    insurance:
      speakerRole: staff
      target: Έχετε ασφάλιση;
      english: Do you have insurance?
      responses:
        - target: Ναι, ορίστε η κάρτα υγείας.
          meaning: Yes, here’s my health insurance card.
        - target: Έχω ταξιδιωτική ασφάλεια.
          meaning: I have travel insurance.
  Police and safety:
    child:
      target: Έχασα το παιδί μου!
      english: I’ve lost my child!
      responses:
        - target: Τι φοράει;
          meaning: What are they wearing?
        - target: Πού το είδατε τελευταία φορά;
          meaning: Where did you last see them?
    stolen:
      target: Μου έκλεψαν το πορτοφόλι.
      english: My wallet has been stolen.
      responses:
        - target: Πού και πότε έγινε;
          meaning: Where and when did it happen?
        - target: Ακυρώστε αμέσως τις κάρτες.
          meaning: Cancel your cards at once.
    passport:
      target: Έχασα το διαβατήριό μου.
      english: I’ve lost my passport.
      responses:
        - target: Δηλώστε το στο αστυνομικό τμήμα.
          meaning: Report it at the police station.
        - target: Πάρτε τηλέφωνο το προξενείο σας.
          meaning: Phone your consulate.
    attacked:
      target: Μου επιτέθηκαν.
      english: I’ve been attacked.
      responses:
        - target: Εδώ είστε ασφαλής. Χτυπήσατε;
          meaning: You’re safe here. Are you hurt?
        - target: Καλώ την αστυνομία.
          meaning: I’m calling the police.
    leave-me:
      target: Αφήστε με ήσυχο!
      feminineForm: Αφήστε με ήσυχη!
      english: Leave me alone!
      responses:
        - target: Εντάξει, φεύγω.
          meaning: All right, I’m going.
        - target: Σας ενοχλεί; Θέλετε βοήθεια;
          meaning: Is this person bothering you? Do you want help?
    lost:
      target: Χάθηκα στο μονοπάτι και δεν έχω νερό.
      english: I’m lost on the trail and have no water.
      responses:
        - target: Μείνετε εκεί που είστε.
          meaning: Stay where you are.
        - target: Τι βλέπετε γύρω σας;
          meaning: What can you see around you?
    evacuate:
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
