note: >-
  Greet the attendant with “Kaliméra” and go early, with water, a hat and shoes that grip. Sites may close at midday in a heatwave, and the
  busiest use timed tickets. Never climb on the ruins or pick up a stone; attendants blow a whistle at anyone who does.
sections:
  Entering:
    combined:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Το εισιτήριο ισχύει για τον χώρο και το μουσείο;
      english: Is the ticket for both the site and the museum?
      responses:
        - target: Ναι, είναι ενιαίο.
          meaning: Yes, it’s a combined ticket.
        - target: Όχι, μόνο για τον χώρο.
          meaning: No, only for the site.
    slot:
      speakerRole: staff
      target: Για ποια ώρα είναι το εισιτήριό σας;
      english: What time is your ticket for?
      responses:
        - target: '{for_time}.'
          meaning: '{for_time}.'
          slots: {for_time: for_time=10:00}
        - target: Δεν έχω βγάλει ακόμα.
          meaning: I haven’t bought one yet.
    missed-slot:
      target: Αργήσαμε λίγο, μπορούμε να μπούμε;
      english: We’re a little late. Can we still go in?
      responses:
        - target: Περάστε, είστε μέσα στο όριο.
          meaning: Go ahead, you’re within the limit.
        - target: Όχι, ρωτήστε στο ταμείο.
          meaning: No, ask at the ticket office.
    heat:
      target: Θα κλείσετε το μεσημέρι λόγω καύσωνα;
      english: Will you close at midday because of the heatwave?
      responses:
        - target: Ναι, από τη μία ως τις πέντε.
          meaning: Yes, from one to five.
        - target: Όχι, σήμερα λειτουργούμε κανονικά.
          meaning: No, we’re open as usual today.
    last-entry:
      isKeyPhrase: true
      answerInput: time
      target: Πότε είναι η τελευταία είσοδος;
      english: When is last entry?
      responses:
        - target: Είκοσι λεπτά πριν κλείσουμε.
          meaning: Twenty minutes before we close.
        - target: Πέρασε, ελάτε αύριο.
          meaning: It’s passed. Come tomorrow.
    guide:
      target: Υπάρχει διπλωματούχος ξεναγός;
      english: Is there a licensed guide?
      responses:
        - target: Περιμένουν έξω από την πύλη.
          meaning: They wait outside the gate.
        - target: Όχι, αλλά έχει πινακίδες στα αγγλικά.
          meaning: No, but there are signs in English.
    no-food:
      speakerRole: staff
      target: Μέσα επιτρέπεται μόνο νερό.
      english: Only water is allowed inside.
      responses:
        - target: Θα τελειώσω τον καφέ εδώ.
          meaning: I’ll finish my coffee here.
        - target: Πού να το πετάξω;
          meaning: Where can I throw this away?
    toilets:
      target: Έχει τουαλέτες μέσα στον χώρο;
      english: Are there toilets inside the site?
      responses:
        - target: Ναι, κοντά στο μουσείο.
          meaning: Yes, near the museum.
        - target: Όχι, πηγαίνετε πριν μπείτε.
          meaning: No, go before you enter.
  Walking round:
    route:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Ποια διαδρομή να ακολουθήσω;
      english: Which route should I follow?
      responses:
        - target: Ανεβείτε πρώτα, πριν πιάσει ζέστη.
          meaning: Go up first, before it gets hot.
        - target: Είναι κυκλική, ξεκινήστε από δεξιά.
          meaning: It’s circular. Start on the right.
    steps:
      isKeyPhrase: true
      target: Έχει πολλά σκαλιά;
      english: Are there many steps?
      responses:
        - target: Αρκετά, και χωρίς κάγκελο.
          meaning: Quite a few, with no handrail.
        - target: Όχι, είναι σχεδόν ίσιωμα.
          meaning: No, it’s almost flat.
    pushchair:
      target: Περνάει καρότσι από το μονοπάτι;
      english: Can a pushchair get along the path?
      responses:
        - target: Μέχρι τον ναό, ναι.
          meaning: As far as the temple, yes.
        - target: Όχι, αφήστε το στην είσοδο.
          meaning: No, leave it at the entrance.
    water:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Υπάρχει βρύση με πόσιμο νερό;
      english: Is there a drinking water tap?
      responses:
        - target: Ναι, δίπλα στο φυλάκιο.
          meaning: Yes, next to the guard’s hut.
        - target: Όχι, πάρτε νερό απέξω.
          meaning: No, get water outside.
    shade:
      target: Πού έχει λίγη σκιά;
      english: Where is there some shade?
      responses:
        - target: Κάτω από τα πεύκα.
          meaning: Under the pines.
        - target: Μόνο στο στέγαστρο.
          meaning: Only under the shelter.
    building:
      target: Τι ήταν αυτό το κτίσμα;
      english: What was this building?
      responses:
        - target: Λουτρά της ρωμαϊκής εποχής.
          meaning: Baths from the Roman period.
        - target: Μάλλον αποθήκη.
          meaning: Probably a storeroom.
    god:
      target: Σε ποιον θεό ήταν αφιερωμένος ο ναός;
      english: Which god was the temple dedicated to?
      responses:
        - target: Στον Δία.
          meaning: Zeus.
        - target: Σε θεά, την Αθηνά.
          meaning: A goddess, Athena.
    restored:
      target: Οι κολόνες είναι αναστηλωμένες;
      english: Have the columns been re-erected?
      responses:
        - target: Ναι, το άσπρο μάρμαρο είναι καινούργιο.
          meaning: Yes, the white marble is new.
        - target: Όχι, δεν έπεσαν ποτέ.
          meaning: No, they never fell.
    digging:
      target: Συνεχίζονται οι ανασκαφές;
      english: Are excavations still going on?
      responses:
        - target: Ναι, κάθε καλοκαίρι.
          meaning: Yes, every summer.
        - target: Τώρα γίνεται μόνο συντήρηση.
          meaning: Now there’s only conservation.
  Rules:
    get-down:
      speakerRole: staff
      target: Κατεβείτε από τα μάρμαρα, παρακαλώ!
      english: Get off the marble, please!
      responses:
        - target: Συγγνώμη, κατεβαίνω.
          meaning: Sorry, I’m getting down.
        - target: Πού επιτρέπεται να καθίσω;
          meaning: Where may I sit?
    slippery:
      speakerRole: staff
      target: Προσοχή, οι πέτρες γλιστράνε.
      english: Careful, the stones are slippery.
      responses:
        - target: Ευχαριστώ, θα προσέχω.
          meaning: Thanks, I’ll take care.
        - target: Υπάρχει πιο εύκολος δρόμος;
          meaning: Is there an easier way?
    tripod:
      target: Επιτρέπεται το τρίποδο;
      english: Is a tripod allowed?
      responses:
        - target: Μόνο με ειδική άδεια.
          meaning: Only with a special permit.
        - target: Όχι, μόνο με τη μηχανή στο χέρι.
          meaning: No, hand-held photos only.
    sherd:
      target: Βρήκα ένα κομμάτι αγγείου στο χώμα.
      english: I’ve found a piece of pottery on the ground.
      responses:
        - target: Αφήστε το εκεί και δείξτε μου.
          meaning: Leave it there and show me.
        - target: Μην το σηκώσετε, απαγορεύεται.
          meaning: Don’t pick it up. It’s forbidden.
    finds:
      target: Πού εκτίθενται τα ευρήματα;
      english: Where are the finds displayed?
      responses:
        - target: Στο μουσείο της πόλης.
          meaning: In the town museum.
        - target: Τα περισσότερα στην Αθήνα.
          meaning: Most are in Athens.
