note: >-
  Validate your ticket or tap your card as you enter, and raise a hand to stop a bus. Intercity and island buses are run by KTEL
  cooperatives, with tickets from the station or the driver. Greet the driver with “Yia sas”, offer your seat to older people, and watch
  your pockets in crowds.
sections:
  Tickets:
    buy:
      intent: ask_where_buy_ticket
      target: Από πού βγάζω εισιτήριο;
      english: Where do I buy a ticket?
      responses:
        - target: Από το μηχάνημα ή το περίπτερο.
          meaning: From the machine or the kiosk.
        - target: Μέσα, από τον οδηγό.
          meaning: On board, from the driver.
    two:
      answerInput: price
      target: '{ticket_count} για το κέντρο.'
      english: '{ticket_count} to the centre.'
      slots: {ticket_count: ticket_count}
      responses:
        - target: Ορίστε, χτυπήστε το εισιτήριο όταν μπείτε.
          meaning: Here you are. Validate your ticket when you get on.
        - target: Θέλετε και για την επιστροφή;
          meaning: Do you want any for the way back too?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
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
      intent: ask_contactless_fare
      target: Μπορώ να χτυπήσω την τραπεζική μου κάρτα;
      english: Can I tap my bank card?
      responses:
        - target: Ναι, μία κάρτα για κάθε άτομο.
          meaning: Yes, one card per person.
        - target: Όχι, εδώ μόνο μετρητά.
          meaning: No, cash only here.
    valid-time:
      answerInput: number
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
      intent: top_up_travel_card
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
    buy-transit-tickets:
      intent: buy_transit_tickets
      target: '{ticket_count}, παρακαλώ.'
      english: '{ticket_count}, please.'
      slots: {ticket_count: ticket_count}
      responses:
        - target: Πού πάτε;
          meaning: Where are you going?
          answers:
            - target: '{place}.'
              english: To {place}.
              slots: {place: place}
            - target: '{to_town}.'
              english: '{to_town}.'
              slots: {to_town: to_town}
        - target: Μόνο από το μηχάνημα.
          meaning: Only from the machine.
    intercity-tickets:
      answerInput: price
      target: '{ticket_count} {to_town}, {for_day}.'
      english: '{ticket_count} {to_town} {for_day}.'
      slots: {ticket_count: ticket_count, to_town: to_town=nafplio, for_day: for_day=today}
      responses:
        - target: Με επιστροφή;
          meaning: Return?
          answers:
            - target: Ναι, με επιστροφή.
              english: Yes, return.
            - target: Όχι, απλή διαδρομή.
              english: No, one way.
        - target: Φεύγει από άλλο σταθμό.
          meaning: It leaves from another station.
    buy-day-pass:
      intent: buy_day_pass
      target: Ένα ημερήσιο εισιτήριο, παρακαλώ.
      english: A day pass, please.
      responses:
        - target: Ορίστε, δεν ισχύει για το αεροδρόμιο.
          meaning: Here you are. It isn’t valid for the airport.
        - target: Εδώ δεν υπάρχει ημερήσιο.
          meaning: There’s no day pass here.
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
      intent: ask_nearest_metro
      target: Έχει σταθμό μετρό εδώ κοντά;
      english: Is there a metro station near here?
      responses:
        - target: Πέντε λεπτά με τα πόδια, ευθεία.
          meaning: Five minutes’ walk, straight on.
        - target: Όχι, πάρτε καλύτερα λεωφορείο.
          meaning: No, you’re better off taking a bus.
    which-bus:
      intent: ask_which_bus
      target: Ποιο λεωφορείο πάει {place};
      english: Which bus goes to {place}?
      slots: {place: place=beach}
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
      intent: ask_where_change
      target: Πού αλλάζω γραμμή;
      english: Where do I change lines?
      responses:
        - target: Σε δύο στάσεις.
          meaning: In two stops.
        - target: Δεν χρειάζεται να αλλάξετε.
          meaning: You don’t need to change.
  Times:
    ask-next-bus:
      intent: ask_next_bus
      target: Πότε περνάει το επόμενο λεωφορείο;
      english: When’s the next bus?
      responses:
        - target: Σε δέκα λεπτά.
          meaning: In ten minutes.
        - target: Δεν έχει άλλο σήμερα.
          meaning: There are no more today.
    frequency:
      answerInput: number
      target: Κάθε πότε περνάει;
      english: How often does it come?
      responses:
        - target: Κάθε τέταρτο.
          meaning: Every quarter of an hour.
        - target: Τρεις φορές τη μέρα.
          meaning: Three times a day.
    last-bus:
      intent: ask_last_service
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
  Getting on:
    confirm-bus:
      intent: confirm_bus
      target: Πάει αυτό το λεωφορείο {place};
      english: Does this bus go to {place}?
      slots: {place: place=railway_station}
      responses:
        - target: Ναι, ανεβείτε.
          meaning: Yes, get on.
        - target: Όχι, πάρτε το από απέναντι.
          meaning: No, catch it across the road.
    ask-bus-ramp:
      intent: ask_bus_ramp
      target: Βγάζετε τη ράμπα, παρακαλώ;
      english: Could you put the ramp out, please?
      responses:
        - target: Ναι, ελάτε στη μεσαία πόρτα.
          meaning: Yes, come to the middle door.
        - target: Αυτό το λεωφορείο δεν έχει ράμπα.
          meaning: This bus has no ramp.
    ask-pushchair-on-bus:
      intent: ask_pushchair_on_bus
      target: Μπορώ να μπω με παιδικό καρότσι;
      english: Can I get on with a pushchair?
      responses:
        - target: Ναι, από τη μεσαία πόρτα.
          meaning: Yes, through the middle door.
        - target: Πρέπει να το διπλώσετε.
          meaning: You’ll have to fold it.
    ask-priority-seat:
      intent: ask_priority_seat
      target: Μπορώ να καθίσω; Δυσκολεύομαι με την ορθοστασία.
      english: May I sit down? I find it hard to stand.
      responses:
        - target: Βεβαίως, καθίστε.
          meaning: Of course, sit down.
        - target: Έχει θέση πιο μπροστά.
          meaning: There’s a seat further forward.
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
  On board:
    tell-me:
      intent: ask_tell_stop
      target: Θα μου πείτε πού να κατέβω;
      english: Will you tell me where to get off?
      responses:
        - target: Ναι, καθίστε μπροστά.
          meaning: Yes, sit at the front.
        - target: Θα φωνάξω τη στάση.
          meaning: I’ll call out the stop.
    stops-left:
      answerInput: number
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
      intent: announce_getting_off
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
      intent: report_ticket_gate_fault
      target: Η πύλη δεν διαβάζει το εισιτήριο.
      english: The gate won’t read my ticket.
      responses:
        - target: Δοκιμάστε στη διπλανή.
          meaning: Try the next one.
        - target: Έχει λήξει, θέλει φόρτιση.
          meaning: It’s expired and needs topping up.
    machine:
      intent: report_ticket_machine
      target: Το μηχάνημα κράτησε τα λεφτά μου.
      english: The machine kept my money.
      responses:
        - target: Ποιο από όλα;
          meaning: Which one?
          answers:
            - target: Αυτό εδώ.
              english: This one here.
            - target: Ελάτε να σας δείξω.
              english: Come, I’ll show you.
        - target: Ελάτε στο γκισέ να το δηλώσετε.
          meaning: Come to the counter to report it.
    wrong-bus:
      target: Μάλλον πήρα λάθος λεωφορείο.
      english: I think I took the wrong bus.
      responses:
        - target: Πού θέλετε να πάτε;
          meaning: Where do you want to go?
          answers:
            - target: '{place}.'
              english: To {place}.
              slots: {place: place}
            - target: Σας δείχνω στον χάρτη.
              english: I’ll show you on the map.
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
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    lost-property:
      intent: ask_lost_property
      target: Πού δηλώνω κάτι που ξέχασα στο λεωφορείο;
      english: Where do I report something left on the bus?
      responses:
        - target: Στο σταθμαρχείο.
          meaning: At the station office.
        - target: Πείτε μου την ώρα, να πάρω τον οδηγό.
          meaning: Tell me the time and I’ll ring the driver.
    report-missed-stop:
      intent: report_missed_stop
      target: Έχασα τη στάση μου. Πώς γυρίζω πίσω;
      english: I’ve missed my stop. How do I get back?
      responses:
        - target: Κατεβείτε στην επόμενη και περάστε απέναντι.
          meaning: Get off at the next one and cross over.
        - target: Είναι κοντά, πάτε και με τα πόδια.
          meaning: It’s close; you can walk it.
    ask-where-pay-fine:
      intent: ask_where_pay_fine
      target: Πού και πώς πληρώνω το πρόστιμο;
      english: Where and how do I pay the fine?
      responses:
        - target: Στα γραφεία της εταιρείας.
          meaning: At the company’s offices.
        - target: Οι οδηγίες είναι σε αυτό το χαρτί.
          meaning: The instructions are on this paper.
