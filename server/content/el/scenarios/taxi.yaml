note: >-
  Say “Yia sas” and name your destination before getting in. In town the meter should show tariff one by day; tariff two applies late at
  night and outside the town limits. Islands often have set fares and few cabs, so book ahead, agree the price and ask for a receipt.
sections:
  Finding a taxi:
    rank:
      intent: ask_taxi_rank
      target: Πού είναι η πιάτσα των ταξί;
      english: Where is the taxi rank?
      responses:
        - target: Στη γωνία της πλατείας.
          meaning: On the corner of the square.
        - target: Δεν έχει, πρέπει να καλέσετε.
          meaning: There isn’t one. You have to phone.
    free:
      target: Είναι ελεύθερο το ταξί;
      english: Is this taxi free?
      responses:
        - target: Ναι, πού πάτε;
          meaning: Yes, where are you going?
          answers:
            - target: '{place}.'
              english: To {place}.
              slots: {place: place}
            - target: '{address}.'
              english: To {address}.
              slots: {address: address}
        - target: Όχι, έχω ραντεβού.
          meaning: No, I have a booking.
    send:
      target: Μπορείτε να στείλετε ένα ταξί τώρα;
      english: Can you send a taxi now?
      responses:
        - target: Σε ποια διεύθυνση;
          meaning: To what address?
          answers:
            - target: Είμαστε {address}.
              english: We’re at {address}.
              slots: {address: address}
            - target: Σας δίνω κάποιον από εδώ.
              english: I’ll pass you to a local.
        - target: Δεν υπάρχει διαθέσιμο αυτή τη στιγμή.
          meaning: There’s none available at the moment.
    book:
      intent: book_taxi
      target: Θέλω ταξί {for_day} {at_time}.
      english: I need a taxi {for_day} {at_time}.
      slots: {for_day: for_day, at_time: at_time=07:00}
      responses:
        - target: Από ποιο ξενοδοχείο;
          meaning: From which hotel?
          answers:
            - target: Από το ξενοδοχείο {name}.
              english: From the {name} hotel.
              slots: {name: hotel_name}
            - target: Είμαστε {address}.
              english: We’re at {address}.
              slots: {address: address}
        - target: Έγινε, υπάρχει χρέωση για το ραντεβού.
          meaning: Done. There’s a booking fee.
    five:
      intent: ask_taxi_capacity
      target: Είμαστε {group_size}, χωράμε;
      english: There are {group_size} of us. Will we fit?
      slots: {group_size: group_size=5}
      responses:
        - target: Το ταξί παίρνει μέχρι τέσσερις.
          meaning: The taxi takes up to four.
        - target: Ναι, χωράτε.
          meaning: Yes, you’ll fit.
    child-seat:
      intent: ask_taxi_child_seat
      target: Έχετε παιδικό κάθισμα;
      english: Do you have a child seat?
      responses:
        - target: Ναι, στο πορτμπαγκάζ.
          meaning: Yes, in the boot.
        - target: Όχι, πρέπει να το ζητήσετε από πριν.
          meaning: No, you have to request one in advance.
    wheelchair:
      target: Χωράει ένα πτυσσόμενο αμαξίδιο;
      english: Will a folding wheelchair fit?
      responses:
        - target: Ναι, θα το βάλω εγώ πίσω.
          meaning: Yes, I’ll put it in the back.
        - target: Θέλετε μεγαλύτερο αμάξι.
          meaning: You need a bigger car.
    called:
      speakerRole: staff
      target: Εσείς καλέσατε ταξί;
      english: Did you call a taxi?
      responses:
        - target: Ναι, εμείς.
          meaning: Yes, we did.
        - target: Όχι, αλλά θέλουμε ένα.
          meaning: No, but we’d like one.
    ask-call-taxi:
      intent: ask_call_taxi
      target: Μου καλείτε ένα ταξί;
      english: Could you call me a taxi?
      responses:
        - target: Ναι, πού θα πάτε;
          meaning: Yes, where are you going?
          answers:
            - target: '{place}.'
              english: To {place}.
              slots: {place: place}
            - target: Σας δείχνω στον χάρτη.
              english: I’ll show you on the map.
        - target: Δεν απαντάει κανείς, θα ξαναπάρω.
          meaning: Nobody’s answering. I’ll ring again.
    ask-wheelchair-taxi:
      intent: ask_wheelchair_taxi
      target: Χρειάζομαι ταξί που να παίρνει αναπηρικό αμαξίδιο.
      english: I need a taxi that takes a wheelchair.
      responses:
        - target: Διπλώνει το αμαξίδιο;
          meaning: Does the wheelchair fold?
          answers:
            - target: Ναι, διπλώνει.
              english: Yes, it folds.
            - target: Όχι, χρειάζομαι ράμπα.
              english: No, I need a ramp.
        - target: Πρέπει να το κλείσετε από την προηγούμενη μέρα.
          meaning: You need to book it the day before.
  Setting off:
    where:
      speakerRole: staff
      target: Πού πάμε;
      english: Where to?
      responses:
        - target: '{place}, παρακαλώ.'
          meaning: To {place}, please.
          slots: {place: place}
        - target: Σε αυτό το ξενοδοχείο.
          meaning: To this hotel.
    address:
      intent: ride_to_address
      target: '{address}, παρακαλώ.'
      english: To {address}, please.
      slots: {address: address}
      responses:
        - target: Την ξέρω, φύγαμε.
          meaning: I know it. Off we go.
        - target: Σε ποια περιοχή είναι;
          meaning: Which area is it in?
          answers:
            - target: Σας δείχνω στον χάρτη.
              english: I’ll show you on the map.
            - target: Δεν ξέρω.
              english: I don’t know.
    airport:
      target: Στο αεροδρόμιο, στις αναχωρήσεις.
      english: To the airport, departures.
      responses:
        - target: Τι ώρα πετάτε;
          meaning: What time is your flight?
          answers:
            - target: '{at_time}.'
              english: '{at_time}.'
              slots: {at_time: at_time=10:00}
            - target: Μισό λεπτό να κοιτάξω.
              english: Just a moment while I look.
        - target: Με ποια εταιρεία;
          meaning: With which airline?
          answers:
            - target: Σας δείχνω το εισιτήριο.
              english: I’ll show you the ticket.
            - target: Δεν θυμάμαι.
              english: I don’t remember.
    port:
      target: Στο λιμάνι, για το πλοίο των οχτώ.
      english: To the port, for the eight o’clock boat.
      responses:
        - target: Για ποιο νησί;
          meaning: For which island?
          answers:
            - target: Το πλοίο πάει {to_port}.
              english: The boat goes {to_port}.
              slots: {to_port: to_port}
            - target: Σας δείχνω το εισιτήριο.
              english: I’ll show you the ticket.
        - target: Προλαβαίνουμε άνετα.
          meaning: We’ll make it easily.
    estimate:
      intent: ask_taxi_fare
      target: Πόσο θα πάει περίπου;
      english: Roughly how much will it be?
      responses:
        - target: Γύρω στα δεκαπέντε ευρώ.
          meaning: Around fifteen euros.
        - target: Όσο γράψει το ταξίμετρο.
          meaning: Whatever the meter shows.
    meter:
      intent: ask_taxi_meter
      target: Βάζετε το ταξίμετρο, παρακαλώ;
      english: Could you put the meter on, please?
      responses:
        - target: Ναι, τώρα το βάζω.
          meaning: Yes, I’m putting it on now.
        - target: Η διαδρομή έχει σταθερή τιμή.
          meaning: This journey has a fixed fare.
    per-person:
      target: Η τιμή είναι συνολική ή ανά άτομο;
      english: Is the price in total or per person?
      responses:
        - target: Για όλους μαζί.
          meaning: For everyone together.
        - target: Το άτομο.
          meaning: Per person.
    card:
      target: Παίρνετε κάρτα στο ταξί;
      english: Do you take cards in the taxi?
      responses:
        - target: Ναι, έχω μηχάνημα.
          meaning: Yes, I have a machine.
        - target: Προτιμώ μετρητά, αν έχετε.
          meaning: I prefer cash, if you have it.
    luggage:
      speakerRole: staff
      target: Έχετε βαλίτσες;
      english: Do you have suitcases?
      responses:
        - target: Ναι, δύο μεγάλες.
          meaning: Yes, two large ones.
        - target: Μόνο αυτό το σακίδιο.
          meaning: Only this rucksack.
    share:
      speakerRole: staff
      target: Σας πειράζει να πάρω και άλλον επιβάτη;
      english: Do you mind if I pick up another passenger?
      responses:
        - target: Όχι, δεν με πειράζει.
          meaning: No, I don’t mind.
        - target: Προτιμώ να μην πάρετε.
          meaning: I’d rather you didn’t.
    ride-to-place:
      intent: ride_to_place
      target: '{place}, παρακαλώ.'
      english: To {place}, please.
      slots: {place: place=airport}
      responses:
        - target: Φύγαμε.
          meaning: Off we go.
        - target: Είναι πολύ κοντά, πάτε και με τα πόδια.
          meaning: It’s very close. You could walk.
  On the way:
    how-long:
      answerInput: number
      target: Σε πόση ώρα φτάνουμε;
      english: How soon will we get there?
      responses:
        - target: Σε δέκα λεπτά.
          meaning: In ten minutes.
        - target: Ανάλογα με την κίνηση.
          meaning: It depends on the traffic.
    toll-road:
      speakerRole: staff
      target: Να πάω από τα διόδια;
      english: Shall I take the toll road?
      responses:
        - target: Ναι, αν είναι πιο γρήγορα.
          meaning: Yes, if it’s quicker.
        - target: Όχι, δεν βιαζόμαστε.
          meaning: No, we’re in no hurry.
    slower:
      intent: ask_drive_slower
      target: Πηγαίνετε πιο σιγά, σας παρακαλώ.
      english: Please drive more slowly.
      responses:
        - target: Εντάξει, κόβω.
          meaning: All right, I’ll slow down.
        - target: Συγγνώμη, ζαλιστήκατε;
          meaning: Sorry, are you feeling sick?
          answers:
            - target: Ναι, λίγο.
              english: Yes, a little.
            - target: Όχι, αλλά φοβάμαι.
              english: No, but I’m frightened.
    air:
      target: Ανάβετε λίγο το κλιματιστικό;
      english: Could you turn on the air conditioning?
      responses:
        - target: Ναι, κλείστε το παράθυρο.
          meaning: Yes, close the window.
        - target: Χάλασε, δυστυχώς.
          meaning: It’s broken, I’m afraid.
    radio:
      target: Χαμηλώνετε λίγο το ραδιόφωνο;
      english: Could you turn the radio down a bit?
      responses:
        - target: Βεβαίως.
          meaning: Certainly.
        - target: Το κλείνω τελείως.
          meaning: I’ll switch it right off.
    belt:
      target: Δεν κουμπώνει η ζώνη.
      english: The seat belt won’t fasten.
      responses:
        - target: Το κούμπωμα είναι κάτω από το κάλυμμα.
          meaning: The buckle is under the cover.
        - target: Καθίστε από την άλλη μεριά.
          meaning: Sit on the other side.
    first-time:
      speakerRole: staff
      target: Πρώτη φορά στην Ελλάδα;
      english: First time in Greece?
      responses:
        - target: Ναι, και μου αρέσει πολύ.
          meaning: Yes, and I love it.
        - target: Όχι, έρχομαι κάθε χρόνο.
          meaning: No, I come every year.
    bank:
      target: Μπορούμε να σταματήσουμε σε μια τράπεζα για μετρητά;
      english: Can we stop at a bank for cash?
      responses:
        - target: Έχει μία στον δρόμο μας.
          meaning: There’s one on our way.
        - target: Δεν χρειάζεται, παίρνω κάρτα.
          meaning: No need, I take cards.
    route:
      target: Γιατί πάμε από εδώ;
      english: Why are we going this way?
      responses:
        - target: Ο άλλος δρόμος είναι κλειστός.
          meaning: The other road is closed.
        - target: Για να αποφύγουμε την κίνηση.
          meaning: To avoid the traffic.
    two-stops:
      target: Θα κάνουμε δύο στάσεις.
      english: We’ll be making two stops.
      responses:
        - target: Ποια είναι η πρώτη;
          meaning: Which is first?
          answers:
            - target: Πρώτα {place}.
              english: First to {place}.
              slots: {place: place}
            - target: Σας δείχνω στον χάρτη.
              english: I’ll show you on the map.
        - target: Εντάξει, πείτε μου πού.
          meaning: All right, tell me where.
    ask-pull-over:
      intent: ask_pull_over
      target: Κάντε στην άκρη, παρακαλώ. Ανακατεύομαι.
      english: Please pull over. I feel sick.
      responses:
        - target: Σταματάω αμέσως.
          meaning: I’m stopping right away.
        - target: Θα σταματήσω μόλις μπορέσω. Ανοίξτε το παράθυρο.
          meaning: I’ll stop as soon as I can. Open the window.
  Arriving:
    stop-here:
      intent: ask_stop_here
      target: Εδώ είναι καλά, σταματήστε.
      english: Here is fine. Please stop.
      responses:
        - target: Λίγο πιο κάτω, να μην κλείσω τον δρόμο.
          meaning: A bit further on, so I don’t block the road.
        - target: Προσοχή στα μηχανάκια όταν ανοίξετε.
          meaning: Watch for scooters when you open the door.
    pedestrian:
      speakerRole: staff
      target: Από εδώ και πέρα είναι πεζόδρομος.
      english: It’s pedestrian-only from here.
      responses:
        - target: Προς τα πού περπατάω;
          meaning: Which way do I walk?
        - target: Εντάξει, κατεβαίνω εδώ.
          meaning: All right, I’ll get out here.
    wait:
      intent: ask_taxi_wait
      target: Μπορείτε να με περιμένετε δέκα λεπτά;
      english: Can you wait ten minutes for me?
      responses:
        - target: Ναι, αλλά γράφει η αναμονή.
          meaning: Yes, but waiting time is metered.
        - target: Δεν μπορώ να σταθώ εδώ.
          meaning: I can’t stop here.
    collect:
      target: Μπορείτε να έρθετε να μας πάρετε {at_time};
      english: Could you come and collect us {at_time}?
      slots: {at_time: at_time=17:00}
      responses:
        - target: Ναι, στο ίδιο σημείο.
          meaning: Yes, at the same spot.
        - target: Θα στείλω συνάδελφο.
          meaning: I’ll send a colleague.
    number:
      answerInput: number
      target: Μου δίνετε το τηλέφωνό σας;
      english: Could I have your phone number?
      responses:
        - target: Ορίστε η κάρτα μου.
          meaning: Here’s my card.
        - target: Πάρτε καλύτερα το κέντρο.
          meaning: Better to ring the dispatch office.
    half-day:
      answerInput: price
      target: Πόσο θέλετε για μια βόλτα τεσσάρων ωρών;
      english: How much for a four-hour tour?
      responses:
        - target: Εκατόν πενήντα, με τις στάσεις.
          meaning: A hundred and fifty, including stops.
        - target: Τι θέλετε να δείτε;
          meaning: What do you want to see?
          answers:
            - target: Τα κυριότερα αξιοθέατα.
              english: The main sights.
            - target: Διαλέξτε εσείς.
              english: You choose.
    fare:
      answerInput: price
      target: Πόσο έγραψε;
      english: How much is on the meter?
      responses:
        - target: Εννιά και πενήντα.
          meaning: Nine euros fifty.
        - target: Τέσσερα, η ελάχιστη μίσθωση.
          meaning: Four, the minimum fare.
    receipt:
      target: Μου κόβετε απόδειξη;
      english: Could you issue a receipt?
      responses:
        - target: Βγαίνει τώρα.
          meaning: It’s printing now.
        - target: Μισό λεπτό να αλλάξω χαρτί.
          meaning: Just a moment while I change the paper.
    leave-tip:
      intent: leave_tip
      target: Κρατήστε τα ρέστα.
      english: Keep the change.
      responses:
        - target: Να είστε καλά!
          meaning: That’s kind of you!
        - target: Ευχαριστώ, καλές διακοπές.
          meaning: Thanks, enjoy your holiday.
    ask-wait-until-inside:
      intent: ask_wait_until_inside
      target: Περιμένετε μέχρι να μπω μέσα, παρακαλώ.
      english: Please wait until I’m inside.
      responses:
        - target: Μην ανησυχείτε, θα περιμένω.
          meaning: Don’t worry, I’ll wait.
        - target: Δεν μπορώ εδώ, θα σταθώ λίγο πιο κάτω.
          meaning: I can’t here; I’ll stop a little further on.
  Problems:
    tariff:
      target: Γιατί γράφει διπλή ταρίφα;
      english: Why is it on the double tariff?
      responses:
        - target: Είναι περασμένα μεσάνυχτα.
          meaning: It’s past midnight.
        - target: Βγήκαμε από τα όρια της πόλης.
          meaning: We’ve left the town limits.
    more-than-meter:
      target: Το ταξίμετρο δείχνει λιγότερα.
      english: The meter shows less.
      responses:
        - target: Είναι και τα διόδια και η κλήση.
          meaning: There are the tolls and the call-out fee too.
        - target: Δείτε τον τιμοκατάλογο.
          meaning: Look at the tariff card.
    change:
      target: Σας έδωσα πενήντα, όχι είκοσι.
      english: I gave you fifty, not twenty.
      responses:
        - target: Έχετε δίκιο, ορίστε τα ρέστα.
          meaning: You’re right. Here’s your change.
        - target: Να τα μετρήσουμε μαζί.
          meaning: Let’s count it together.
    wrong-place:
      target: Δεν είναι αυτό το ξενοδοχείο μου.
      english: This isn’t my hotel.
      responses:
        - target: Δείξτε μου πάλι τη διεύθυνση.
          meaning: Show me the address again.
        - target: Η είσοδος είναι από το στενό.
          meaning: The entrance is down the side street.
    forgot:
      target: Ξέχασα κάτι σε ένα ταξί σας.
      english: I left something in one of your taxis.
      responses:
        - target: Θυμάστε τον αριθμό;
          meaning: Do you remember the number?
          answers:
            - target: Είναι στην απόδειξη.
              english: It’s on the receipt.
            - target: Δεν θυμάμαι.
              english: I don’t remember.
        - target: Από πού σας πήρε και τι ώρα;
          meaning: Where and when did it pick you up?
          answers:
            - target: Κοντά {place}, {at_time}.
              english: Near {place}, {at_time}.
              slots: {place: place, at_time: at_time}
            - target: Δεν θυμάμαι.
              english: I don’t remember.
    dispute-taxi-fare:
      intent: dispute_taxi_fare
      target: Είναι περισσότερα απ’ όσα συμφωνήσαμε.
      english: That’s more than we agreed.
      responses:
        - target: Είναι και οι αποσκευές.
          meaning: There’s the luggage as well.
        - target: Εντάξει, όσα είπαμε.
          meaning: All right, what we said.
    report-left-in-taxi:
      intent: report_left_in_taxi
      target: Ξέχασα {my_item} στο ταξί.
      english: I left {my_item} in the taxi.
      slots: {my_item: my_item=phone}
      responses:
        - target: Έχετε την απόδειξη;
          meaning: Do you have the receipt?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Θα ειδοποιήσω τον οδηγό.
          meaning: I’ll let the driver know.
