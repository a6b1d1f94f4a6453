note: >-
  Validate your ticket or tap your card as you enter, and raise a hand to stop a bus. Intercity
  and island buses are run by KTEL cooperatives, with tickets from the station or the driver.
  Greet the driver with “Yia sas”, offer your seat to older people, and watch your pockets in
  crowds.
sections:
  Tickets:
    buy:
      target: Από πού βγάζω εισιτήριο;
      english: Where do I buy a ticket?
      responses:
        - target: Από το μηχάνημα ή το περίπτερο.
          meaning: From the machine or the kiosk.
        - target: Μέσα, από τον οδηγό.
          meaning: On board, from the driver.
    two:
      target: Δύο εισιτήρια για το κέντρο.
      english: Two tickets to the centre.
      responses:
        - target: Δύο και σαράντα.
          meaning: Two euros forty.
        - target: Θέλετε και για την επιστροφή;
          meaning: Do you want them for the way back too?
    reduced:
      speakerRole: staff
      target: Κανονικό ή μειωμένο;
      english: Full fare or reduced?
      responses:
        - target: Κανονικό.
          meaning: Full fare.
        - target: Μειωμένο, για το παιδί.
          meaning: Reduced, for the child.
    day-ticket:
      target: Υπάρχει ημερήσιο εισιτήριο;
      english: Is there a day ticket?
      responses:
        - target: Ναι, για είκοσι τέσσερις ώρες.
          meaning: Yes, for twenty-four hours.
        - target: Όχι, πληρώνετε κάθε διαδρομή.
          meaning: No, you pay for each journey.
    contactless:
      target: Μπορώ να χτυπήσω την τραπεζική μου κάρτα;
      english: Can I tap my bank card?
      responses:
        - target: Ναι, μία κάρτα για κάθε άτομο.
          meaning: Yes, one card per person.
        - target: Όχι, εδώ μόνο μετρητά.
          meaning: No, cash only here.
    valid-time:
      target: Για πόση ώρα ισχύει;
      english: How long is it valid?
      responses:
        - target: Για ενενήντα λεπτά.
          meaning: For ninety minutes.
        - target: Για μία διαδρομή μόνο.
          meaning: For one journey only.
    transfer:
      target: Ισχύει το ίδιο εισιτήριο και στο λεωφορείο;
      english: Is the same ticket valid on the bus?
      responses:
        - target: Ναι, το χτυπάτε ξανά.
          meaning: Yes, you tap it again.
        - target: Όχι σε αυτό του αεροδρομίου.
          meaning: Not on the airport one.
    top-up:
      target: Πώς φορτίζω αυτή την κάρτα;
      english: How do I top up this card?
      responses:
        - target: Την ακουμπάτε εδώ και διαλέγετε.
          meaning: Rest it here and choose.
        - target: Δώστε την, θα το κάνω εγώ.
          meaning: Hand it over and I’ll do it.
    exact-fare:
      speakerRole: staff
      target: Δεν έχω ρέστα, έχετε ακριβώς;
      english: I have no change. Do you have the exact fare?
      responses:
        - target: Να κοιτάξω.
          meaning: Let me look.
        - target: Έχω μόνο χαρτονόμισμα.
          meaning: I only have a note.
  Finding your way:
    stop:
      target: Πού είναι η στάση του λεωφορείου;
      english: Where is the bus stop?
      responses:
        - target: Απέναντι από το φαρμακείο.
          meaning: Opposite the pharmacy.
        - target: Στον κεντρικό, εκατό μέτρα πιο κάτω.
          meaning: On the main road, a hundred metres down.
    metro:
      target: Έχει σταθμό μετρό εδώ κοντά;
      english: Is there a metro station near here?
      responses:
        - target: Πέντε λεπτά με τα πόδια, ευθεία.
          meaning: Five minutes’ walk, straight on.
        - target: Όχι, πάρτε καλύτερα λεωφορείο.
          meaning: No, you’re better off taking a bus.
    which-bus:
      target: Ποιο λεωφορείο πάει στην παραλία;
      english: Which bus goes to the beach?
      responses:
        - target: Το δώδεκα.
          meaning: Number twelve.
        - target: Όλα όσα περνάνε από εδώ.
          meaning: All the ones that pass here.
    line:
      target: Ποια γραμμή παίρνω για το λιμάνι;
      english: Which line do I take for the port?
      responses:
        - target: Την μπλε.
          meaning: The blue one.
        - target: Την πράσινη, μέχρι το τέρμα.
          meaning: The green one, to the end.
    direction:
      target: Από αυτή την πλευρά πάει προς το κέντρο;
      english: Is this the side for the centre?
      responses:
        - target: Ναι, σωστά είστε.
          meaning: Yes, you’re in the right place.
        - target: Όχι, από απέναντι.
          meaning: No, the other side.
    change:
      target: Πού αλλάζω γραμμή;
      english: Where do I change lines?
      responses:
        - target: Σε δύο στάσεις.
          meaning: In two stops.
        - target: Δεν χρειάζεται να αλλάξετε.
          meaning: You don’t need to change.
    frequency:
      target: Κάθε πότε περνάει;
      english: How often does it come?
      responses:
        - target: Κάθε τέταρτο.
          meaning: Every quarter of an hour.
        - target: Τρεις φορές τη μέρα.
          meaning: Three times a day.
    last-bus:
      target: Πότε είναι το τελευταίο για την επιστροφή;
      english: When is the last one back?
      responses:
        - target: Στις εννιά, να είστε εκεί νωρίτερα.
          meaning: At nine. Be there early.
        - target: Λίγο μετά τα μεσάνυχτα.
          meaning: Just after midnight.
    sunday:
      target: Έχει δρομολόγια την Κυριακή;
      english: Are there services on Sunday?
      responses:
        - target: Ναι, αλλά πιο αραιά.
          meaning: Yes, but less often.
        - target: Μόνο το καλοκαίρι.
          meaning: Only in summer.
    timetable:
      target: Έχετε ένα χαρτί με τα δρομολόγια;
      english: Do you have a printed timetable?
      responses:
        - target: Ορίστε, πάρτε ένα.
          meaning: Here, take one.
        - target: Βγάλτε φωτογραφία τον πίνακα.
          meaning: Take a photo of the board.
    gone:
      target: Πέρασε το λεωφορείο;
      english: Has the bus been?
      responses:
        - target: Όχι, κι εγώ αυτό περιμένω.
          meaning: No, I’m waiting for it too.
        - target: Πριν από δύο λεπτά.
          meaning: Two minutes ago.
  On board:
    hospital:
      target: Περνάτε από το νοσοκομείο;
      english: Do you go past the hospital?
      responses:
        - target: Ναι, μπείτε.
          meaning: Yes, get on.
        - target: Όχι, πάρτε αυτό που έρχεται από πίσω.
          meaning: No, take the one behind.
    destination:
      speakerRole: staff
      target: Πού κατεβαίνετε;
      english: Where are you getting off?
      responses:
        - target: Στο τέρμα.
          meaning: At the last stop.
        - target: Εδώ, σας το δείχνω στον χάρτη.
          meaning: Here, I’ll show you on the map.
    hold:
      target: Να βάλω τη βαλίτσα από κάτω;
      english: Shall I put my case in the hold?
      responses:
        - target: Ναι, από τη δεξιά μεριά.
          meaning: Yes, on the right-hand side.
        - target: Πάρτε τη μαζί σας.
          meaning: Take it on with you.
    numbered:
      target: Είναι αριθμημένες οι θέσεις;
      english: Are the seats numbered?
      responses:
        - target: Ναι, το γράφει το εισιτήριο.
          meaning: Yes, it’s on the ticket.
        - target: Καθίστε όπου βρείτε.
          meaning: Sit wherever you can.
    tell-me:
      target: Θα μου πείτε πού να κατέβω;
      english: Will you tell me where to get off?
      responses:
        - target: Ναι, καθίστε μπροστά.
          meaning: Yes, sit at the front.
        - target: Θα φωνάξω τη στάση.
          meaning: I’ll call out the stop.
    stops-left:
      target: Πόσες στάσεις μένουν;
      english: How many stops are left?
      responses:
        - target: Άλλες τρεις.
          meaning: Three more.
        - target: Στην επόμενη κατεβαίνετε.
          meaning: You get off at the next one.
    offer-seat:
      target: Θέλετε να καθίσετε;
      english: Would you like to sit down?
      responses:
        - target: Να είστε καλά, ευχαριστώ.
          meaning: Bless you, thank you.
        - target: Όχι, κατεβαίνω τώρα.
          meaning: No, I’m getting off now.
    move-down:
      speakerRole: staff
      target: Προχωρήστε πιο μέσα, παρακαλώ!
      english: Move further in, please!
      responses:
        - target: Ναι, αμέσως.
          meaning: Yes, right away.
        - target: Κατεβαίνω στην επόμενη.
          meaning: I’m getting off at the next stop.
    inspection:
      speakerRole: staff
      target: Έλεγχος εισιτηρίων.
      english: Ticket inspection.
      responses:
        - target: Ορίστε το δικό μου.
          meaning: Here’s mine.
        - target: Πλήρωσα με αυτή την κάρτα.
          meaning: I paid with this card.
    request-stop:
      target: Στάση, παρακαλώ!
      english: Stop, please!
      responses:
        - target: Σταματάω μετά τη στροφή.
          meaning: I’ll stop after the bend.
        - target: Δεν έχει στάση εδώ.
          meaning: There’s no stop here.
    back-door:
      target: Ανοίγετε την πίσω πόρτα;
      english: Could you open the back door?
      responses:
        - target: Ανοίγω, προσοχή.
          meaning: Opening. Mind out.
        - target: Ελάτε από μπροστά.
          meaning: Come to the front.
    get-past:
      target: Συγγνώμη, να περάσω να κατέβω;
      english: Excuse me, can I get past to get off?
      responses:
        - target: Περάστε.
          meaning: Go ahead.
        - target: Κι εγώ εδώ κατεβαίνω.
          meaning: I’m getting off here too.
    terminus:
      speakerRole: staff
      target: Τέρμα, κατεβαίνουμε όλοι!
      english: Last stop, everybody off!
      responses:
        - target: Από εδώ φεύγει για πίσω;
          meaning: Does it go back from here?
        - target: Ευχαριστώ, καλή συνέχεια.
          meaning: Thanks, have a good day.
  Problems:
    gate:
      target: Η πύλη δεν διαβάζει το εισιτήριο.
      english: The gate won’t read my ticket.
      responses:
        - target: Δοκιμάστε στη διπλανή.
          meaning: Try the next one.
        - target: Έχει λήξει, θέλει φόρτιση.
          meaning: It’s expired and needs topping up.
    machine:
      target: Το μηχάνημα κράτησε τα λεφτά μου.
      english: The machine kept my money.
      responses:
        - target: Ποιο από όλα;
          meaning: Which one?
        - target: Ελάτε στο γκισέ να το δηλώσετε.
          meaning: Come to the counter to report it.
    wrong-bus:
      target: Μάλλον πήρα λάθος λεωφορείο.
      english: I think I took the wrong bus.
      responses:
        - target: Πού θέλετε να πάτε;
          meaning: Where do you want to go?
        - target: Κατεβείτε εδώ και πάρτε το λεωφορείο από απέναντι.
          meaning: Get off here and catch the bus across the road.
    closed:
      target: Γιατί είναι κλειστός ο σταθμός;
      english: Why is the station closed?
      responses:
        - target: Έχει πορεία στο κέντρο.
          meaning: There’s a march in the centre.
        - target: Έχει στάση εργασίας μέχρι τις πέντε.
          meaning: There’s a work stoppage until five.
    pushchair:
      target: Πού είναι το ασανσέρ για το καρότσι;
      english: Where is the lift for the pushchair?
      responses:
        - target: Στην άκρη της αποβάθρας.
          meaning: At the end of the platform.
        - target: Χάλασε, θα σας βοηθήσω εγώ.
          meaning: It’s broken. I’ll help you.
    travel-sick:
      target: Ζαλίζομαι, μπορώ να καθίσω μπροστά;
      english: I feel travel-sick. May I sit at the front?
      responses:
        - target: Ελάτε, πάρτε και μια σακούλα.
          meaning: Come along, and take a bag.
        - target: Θέλετε να σταματήσω λίγο;
          meaning: Do you want me to stop for a bit?
    lost-property:
      target: Πού δηλώνω κάτι που ξέχασα στο λεωφορείο;
      english: Where do I report something left on the bus?
      responses:
        - target: Στο σταθμαρχείο.
          meaning: At the station office.
        - target: Πείτε μου την ώρα, να πάρω τον οδηγό.
          meaning: Tell me the time and I’ll ring the driver.
