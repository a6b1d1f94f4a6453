note: >-
  Greet the agent and ask for the ship’s name as well as the time, because the quays are signed by ship or destination. Tickets are issued
  in your name, so carry ID. Strong winds can stop all sailings, and calls at small islands last only minutes; be ready at the ramp.
sections:
  Tickets:
    next:
      isKeyPhrase: true
      answerInput: time
      target: Πότε έχει πλοίο {to_port};
      english: When is there a boat {to_port}?
      slots: {to_port: to_port=piraeus}
      responses:
        - target: Σήμερα στις τρεις.
          meaning: Today at three.
        - target: Αύριο το πρωί, σήμερα έφυγε.
          meaning: Tomorrow morning. Today’s has gone.
    fast-slow:
      speakerRole: staff
      target: Με το γρήγορο ή με το συμβατικό;
      english: On the fast boat or the conventional ferry?
      responses:
        - target: Με το γρήγορο.
          meaning: The fast one.
        - target: Με όποιο είναι πιο φτηνό.
          meaning: Whichever is cheaper.
    deck:
      isKeyPhrase: true
      answerInput: price
      target: '{ticket_count} κατάστρωμα.'
      english: '{ticket_count} in deck class.'
      slots: {ticket_count: ticket_count}
      responses:
        - target: Τα ονόματά σας;
          meaning: Your names?
          answers:
            - target: Ορίστε τα διαβατήρια.
              english: Here are the passports.
            - target: Το επώνυμο είναι {name}.
              english: The surname is {name}.
              slots: {name: name}
        - target: Έμειναν μόνο αριθμημένες θέσεις.
          meaning: There are only numbered seats left.
    cabin:
      target: Υπάρχει δίκλινη καμπίνα;
      english: Is there a two-berth cabin?
      responses:
        - target: Εσωτερική ή εξωτερική;
          meaning: Inside or outside?
          answers:
            - target: Εσωτερική.
              english: Inside.
            - target: Εξωτερική.
              english: Outside.
        - target: Μόνο κρεβάτια σε τετράκλινη.
          meaning: Only beds in a four-berth.
    vehicle:
      speakerRole: staff
      target: Έχετε όχημα;
      english: Do you have a vehicle?
      responses:
        - target: Ναι, ένα αυτοκίνητο.
          meaning: Yes, a car.
        - target: Όχι, μόνο επιβάτες.
          meaning: No, foot passengers only.
    print:
      target: Πρέπει να τυπώσω το εισιτήριο;
      english: Do I have to print the ticket?
      responses:
        - target: Όχι, το δείχνετε στο κινητό.
          meaning: No, show it on your phone.
        - target: Ναι, στο πρακτορείο, με τον κωδικό.
          meaning: Yes, at the agency, with your reference.
    stops:
      target: Ποια νησιά πιάνει ενδιάμεσα;
      english: Which islands does it call at on the way?
      responses:
        - target: Πάρο και Νάξο.
          meaning: Paros and Naxos.
        - target: Κανένα, πάει απευθείας.
          meaning: None, it goes direct.
  At the port:
    quay:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Πού δένει αυτό το πλοίο;
      english: Where does this ship dock?
      responses:
        - target: Στην άκρη της προβλήτας.
          meaning: At the end of the pier.
        - target: Στο άλλο λιμάνι, πάρτε ταξί.
          meaning: At the other port. Take a taxi.
    early:
      answerInput: number
      target: Πόσο νωρίτερα πρέπει να είμαι στο λιμάνι;
      english: How early must I be at the port?
      responses:
        - target: Μισή ώρα πριν.
          meaning: Half an hour before.
        - target: Με αμάξι, μία ώρα.
          meaning: With a car, an hour.
    ban:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Έχει απαγορευτικό σήμερα;
      english: Are sailings suspended for weather today?
      responses:
        - target: Ναι, έχει εννιά μποφόρ.
          meaning: Yes, it’s force nine.
        - target: Όχι, τα μεγάλα φεύγουν κανονικά.
          meaning: No, the big ships are sailing as normal.
    cancelled:
      target: Αν δεν φύγει, τι γίνεται με το εισιτήριο;
      english: If it doesn’t sail, what happens to my ticket?
      responses:
        - target: Το αλλάζετε δωρεάν.
          meaning: You change it for free.
        - target: Παίρνετε πίσω τα χρήματα.
          meaning: You get your money back.
    right-boat:
      isKeyPhrase: true
      target: Αυτό είναι το καράβι {to_port};
      english: Is this the boat {to_port}?
      slots: {to_port: to_port}
      responses:
        - target: Ναι, ελάτε, φεύγουμε!
          meaning: Yes, come on, we’re leaving!
        - target: Όχι, αυτό που μπαίνει τώρα.
          meaning: No, the one coming in now.
  On board:
    getting-off:
      speakerRole: staff
      target: Σε ποιο νησί κατεβαίνετε;
      english: Which island are you getting off at?
      responses:
        - target: Στη Νάξο.
          meaning: Naxos.
        - target: Στο τελευταίο λιμάνι.
          meaning: The last port.
    luggage:
      target: Πού αφήνουμε τις βαλίτσες στο πλοίο;
      english: Where do we leave our cases on the ship?
      responses:
        - target: Στα ράφια του γκαράζ.
          meaning: On the racks on the car deck.
        - target: Πάρτε τες πάνω μαζί σας.
          meaning: Take them up with you.
    driver-only:
      speakerRole: staff
      target: Στο γκαράζ μπαίνει μόνο ο οδηγός.
      english: Only the driver goes onto the car deck.
      responses:
        - target: Οι άλλοι από πού μπαίνουν;
          meaning: Where do the others board?
        - target: Εντάξει, με την όπισθεν;
          meaning: All right. In reverse?
    seat:
      target: Μπορώ να καθίσω εδώ με αυτό το εισιτήριο;
      english: Can I sit here with this ticket?
      responses:
        - target: Ναι, το σαλόνι είναι για όλους.
          meaning: Yes, the lounge is for everyone.
        - target: Όχι, εδώ είναι η διακεκριμένη θέση.
          meaning: No, this is business class.
    rough:
      target: Θα κουνάει πολύ;
      english: Will it be very rough?
      responses:
        - target: Λίγο, στα ανοιχτά.
          meaning: A little, out in the open sea.
        - target: Μπα, η θάλασσα είναι λάδι.
          meaning: No, the sea is flat calm.
    seasick:
      target: Με πείραξε η θάλασσα, έχετε σακούλα;
      english: I feel seasick. Do you have a bag?
      responses:
        - target: Ορίστε, καθίστε στη μέση του πλοίου.
          meaning: Here. Sit in the middle of the ship.
        - target: Ναι, και βγείτε λίγο στον αέρα.
          meaning: Yes, and get some fresh air.
    outside:
      target: Επιτρέπεται να βγούμε στο κατάστρωμα;
      english: Are we allowed out on deck?
      responses:
        - target: Ναι, από την πίσω πόρτα.
          meaning: Yes, through the rear door.
        - target: Όχι όσο ταξιδεύουμε.
          meaning: Not while we’re under way.
    garage:
      target: Μπορώ να κατέβω στο αμάξι μου;
      english: Can I go down to my car?
      responses:
        - target: Όχι, το γκαράζ είναι κλειδωμένο.
          meaning: No, the car deck is locked.
        - target: Μόνο όταν γίνει ανακοίνωση.
          meaning: Only once it’s announced.
    which-port:
      target: Ποιο λιμάνι είναι αυτό;
      english: Which port is this?
      responses:
        - target: Η Σύρος, μην κατεβείτε ακόμα.
          meaning: Syros. Don’t get off yet.
        - target: Η Πάρος, κατεβείτε γρήγορα.
          meaning: Paros. Get off quickly.
    arrival:
      isWidgetEligible: true
      answerInput: time
      target: Τι ώρα δένουμε;
      english: What time do we dock?
      responses:
        - target: Γύρω στις έξι.
          meaning: Around six.
        - target: Έχουμε μισή ώρα καθυστέρηση.
          meaning: We’re half an hour behind.
