note: >-
  Staff speak English, but “Yia sas” and “Efcharistó” are appreciated. Island terminals are small and crowded in summer, so allow time for
  queues. Flights to the UK and other non-Schengen countries have passport control before the gate.
sections:
  Checking in:
    desk:
      intent: ask_check_in_desk
      answerInput: number
      target: Σε ποιο γκισέ δίνω τη βαλίτσα;
      english: At which desk do I drop my bag?
      responses:
        - target: Στο δεκατέσσερα.
          meaning: At number fourteen.
        - target: Δεν άνοιξε ακόμα.
          meaning: It hasn’t opened yet.
    queue:
      target: Αυτή είναι η ουρά για την πτήση {to_flight_city};
      english: Is this the queue for the flight {to_flight_city}?
      slots: {to_flight_city: to_flight_city}
      responses:
        - target: Ναι, εδώ τελειώνει.
          meaning: Yes, this is the end of it.
        - target: Όχι, η διπλανή.
          meaning: No, the next one.
    destination:
      speakerRole: staff
      target: Για πού πετάτε;
      english: Where are you flying to?
      responses:
        - target: '{to_flight_city}.'
          meaning: '{to_flight_city}.'
          slots: {to_flight_city: to_flight_city}
        - target: Για Αθήνα, με ανταπόκριση.
          meaning: To Athens, with a connection.
    bags:
      speakerRole: staff
      target: Πόσες αποσκευές θα δώσετε;
      english: How many bags are you checking in?
      responses:
        - target: '{bag_count}.'
          meaning: '{bag_count}.'
          slots: {bag_count: bag_count=1}
        - target: Έχω μόνο χειραποσκευή.
          meaning: I only have hand luggage.
    overweight:
      speakerRole: staff
      target: Η βαλίτσα είναι υπέρβαρη.
      english: Your suitcase is overweight.
      responses:
        - target: Θα βγάλω μερικά πράγματα.
          meaning: I’ll take some things out.
        - target: Πόσο πρέπει να πληρώσω;
          meaning: How much do I have to pay?
    batteries:
      speakerRole: staff
      target: Έχετε μπαταρίες μέσα στη βαλίτσα;
      english: Do you have batteries in your suitcase?
      responses:
        - target: Όχι, τις έχω μαζί μου.
          meaning: No, I have them with me.
        - target: Ναι, να τις βγάλω;
          meaning: Yes, shall I take them out?
    cabin-bag:
      intent: ask_cabin_bag
      target: Αυτή περνάει για χειραποσκευή;
      english: Will this pass as hand luggage?
      responses:
        - target: Ναι, είναι εντάξει.
          meaning: Yes, it’s fine.
        - target: Είναι μεγάλη, πρέπει να τη δώσετε.
          meaning: It’s too big. You must check it in.
    through:
      target: Η βαλίτσα πάει στον τελικό προορισμό;
      english: Is my bag checked to the final destination?
      responses:
        - target: Ναι, πάει κατευθείαν.
          meaning: Yes, it goes straight through.
        - target: Όχι, την παραλαμβάνετε στην Αθήνα.
          meaning: No, you collect it in Athens.
    print:
      target: Μου τυπώνετε την κάρτα επιβίβασης;
      english: Could you print my boarding pass?
      responses:
        - target: Ναι, το διαβατήριο, παρακαλώ.
          meaning: Yes. Your passport, please.
        - target: Η εταιρεία το χρεώνει.
          meaning: The airline charges for that.
    check-in-bags:
      intent: check_in_bags
      target: Έχω να δώσω {bag_count}.
      english: I have {bag_count} to check in.
      slots: {bag_count: bag_count}
      responses:
        - target: Στη ζυγαριά, παρακαλώ.
          meaning: On the scales, please.
        - target: Το εισιτήριο δεν περιλαμβάνει αποσκευή.
          meaning: Your ticket doesn’t include baggage.
  Seats and assistance:
    seats:
      intent: ask_seats_together
      target: Γίνεται να καθίσουμε μαζί;
      english: Could we sit together?
      responses:
        - target: Ναι, στη σειρά είκοσι.
          meaning: Yes, in row twenty.
        - target: Η πτήση είναι γεμάτη, ρωτήστε το πλήρωμα.
          meaning: The flight is full. Ask the crew.
    pushchair:
      intent: ask_pushchair_to_gate
      target: Κρατάω το καρότσι μέχρι το αεροπλάνο;
      english: Do I keep the pushchair as far as the plane?
      responses:
        - target: Ναι, το αφήνετε στη σκάλα.
          meaning: Yes, leave it at the steps.
        - target: Όχι, πάει στα ογκώδη.
          meaning: No, it goes to oversized baggage.
    assistance:
      intent: state_special_assistance
      target: Έχω ζητήσει βοήθεια με αμαξίδιο.
      english: I’ve requested wheelchair assistance.
      responses:
        - target: Καθίστε, έρχεται συνάδελφος.
          meaning: Take a seat. A colleague is coming.
        - target: Μπορείτε να ανεβείτε σκάλες;
          meaning: Can you climb stairs?
          answers:
            - target: Ναι, αργά.
              english: Yes, slowly.
            - target: Όχι, καθόλου.
              english: No, not at all.
    tax-refund:
      target: Πού γίνεται η επιστροφή φόρου;
      english: Where is the tax refund done?
      responses:
        - target: Πρώτα σφραγίδα στο τελωνείο.
          meaning: First get a stamp at customs.
        - target: Μετά τον έλεγχο διαβατηρίων.
          meaning: After passport control.
  Security and boarding:
    liquids:
      target: Να βγάλω τα υγρά και τον υπολογιστή;
      english: Shall I take out my liquids and laptop?
      responses:
        - target: Ναι, σε ξεχωριστό δίσκο.
          meaning: Yes, in a separate tray.
        - target: Όχι, αφήστε τα μέσα.
          meaning: No, leave them in.
    whose-bag:
      speakerRole: staff
      target: Δική σας είναι η τσάντα; Ανοίξτε την.
      english: Is this your bag? Open it.
      responses:
        - target: Ναι, αμέσως.
          meaning: Yes, right away.
        - target: Όχι, δεν είναι δική μου.
          meaning: No, it’s not mine.
    honey:
      target: Επιτρέπεται το μέλι στην καμπίνα;
      english: Is honey allowed in the cabin?
      responses:
        - target: Μόνο σε πολύ μικρό βαζάκι.
          meaning: Only in a very small jar.
        - target: Αυτό όχι, θεωρείται υγρό.
          meaning: Not that one. It counts as a liquid.
    medicine:
      target: Αυτά είναι τα φάρμακα που παίρνω.
      english: These are the medicines I take.
      responses:
        - target: Έχετε τη συνταγή;
          meaning: Do you have the prescription?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Εντάξει, περάστε.
          meaning: All right, go through.
    pacemaker:
      intent: declare_pacemaker
      target: Έχω βηματοδότη.
      english: I have a pacemaker.
      responses:
        - target: Ελάτε από το πλάι.
          meaning: Come round the side.
        - target: Θα γίνει έλεγχος με το χέρι.
          meaning: You’ll be searched by hand.
    hurry:
      intent: ask_go_ahead
      target: Η πτήση μου φεύγει, μπορώ να περάσω μπροστά;
      english: My flight is leaving. May I go ahead?
      responses:
        - target: Περάστε, γρήγορα.
          meaning: Go ahead, quickly.
        - target: Κι εμείς στην ίδια είμαστε.
          meaning: We’re on the same one.
    gate:
      intent: ask_gate
      target: Βγήκε η πύλη για την πτήση μου;
      english: Has my flight’s gate been announced?
      responses:
        - target: Ναι, είναι η οχτώ.
          meaning: Yes, it’s gate eight.
        - target: Όχι ακόμα, κοιτάτε τις οθόνες.
          meaning: Not yet. Watch the screens.
    boarding:
      answerInput: time
      target: Πότε αρχίζει η επιβίβαση;
      english: When does boarding start?
      responses:
        - target: Σε ένα τέταρτο.
          meaning: In a quarter of an hour.
        - target: Άρχισε ήδη, βιαστείτε.
          meaning: It’s already started. Hurry.
    refill:
      target: Πού μπορώ να γεμίσω το παγούρι μου;
      english: Where can I fill my water bottle?
      responses:
        - target: Έχει ψύκτη δίπλα στις τουαλέτες.
          meaning: There’s a cooler by the toilets.
        - target: Πουθενά, μόνο εμφιαλωμένο.
          meaning: Nowhere. There’s only bottled.
    declare-medicines:
      intent: declare_medicines
      target: Αυτά είναι τα φάρμακά μου. Έχω συνταγή.
      english: These are my medicines. I have a prescription.
      responses:
        - target: Βάλτε τα σε ξεχωριστό δίσκο.
          meaning: Put them in a separate tray.
        - target: Μπορώ να δω τη συνταγή;
          meaning: May I see the prescription?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Μισό λεπτό να κοιτάξω.
              english: Just a moment while I look.
  Passport control:
    passport-queue:
      target: Ποια ουρά είναι για βρετανικά διαβατήρια;
      english: Which queue is for British passports?
      responses:
        - target: Η αριστερή, για τρίτες χώρες.
          meaning: The left one, for non-EU countries.
        - target: Όποια θέλετε.
          meaning: Whichever you like.
    purpose:
      speakerRole: staff
      target: Πόσο καιρό θα μείνετε στην Ελλάδα;
      english: How long will you stay in Greece?
      responses:
        - target: '{duration}, για διακοπές.'
          meaning: '{duration}, on holiday.'
          slots: {duration: duration}
        - target: '{duration}, για δουλειά.'
          meaning: '{duration}, on business.'
          slots: {duration: duration=three_days}
    state-trip-purpose:
      intent: state_trip_purpose
      target: Ήρθα για διακοπές, για {duration}.
      english: I’m here on holiday for {duration}.
      slots: {duration: duration}
      responses:
        - target: Έχετε εισιτήριο επιστροφής;
          meaning: Do you have a return ticket?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Όχι ακόμα.
              english: Not yet.
        - target: Καλή διαμονή.
          meaning: Enjoy your stay.
    state-business-trip:
      intent: state_business_trip
      target: Ήρθα για δουλειά.
      english: I’m here on business.
      responses:
        - target: Πόσο θα μείνετε;
          meaning: How long are you staying?
          answers:
            - target: Για {duration}.
              english: For {duration}.
              slots: {duration: duration}
            - target: Φεύγω {day}.
              english: I leave {day}.
              slots: {day: day}
        - target: Εντάξει, περάστε.
          meaning: All right, go through.
    ask-border-biometrics:
      intent: ask_border_biometrics
      target: Χρειάζεστε δακτυλικά αποτυπώματα και φωτογραφία;
      english: Do you need my fingerprints and a photograph?
      responses:
        - target: Ναι, κοιτάξτε την κάμερα.
          meaning: Yes, look at the camera.
        - target: Όχι, είστε ήδη στο σύστημα.
          meaning: No, you’re already in the system.
    fingerprints:
      speakerRole: staff
      target: Βάλτε τα δάχτυλα εδώ και κοιτάξτε την κάμερα.
      english: Put your fingers here and look at the camera.
      responses:
        - target: Το δεξί χέρι;
          meaning: My right hand?
        - target: Να βγάλω τα γυαλιά;
          meaning: Shall I take off my glasses?
    declare-nothing:
      intent: declare_nothing
      target: Δεν έχω τίποτα να δηλώσω.
      english: I have nothing to declare.
      responses:
        - target: Περάστε.
          meaning: Go ahead.
        - target: Ανοίξτε τη βαλίτσα, παρακαλώ.
          meaning: Open your suitcase, please.
  Arriving:
    belt:
      intent: ask_baggage_belt
      target: Σε ποιον ιμάντα βγαίνουν οι βαλίτσες;
      english: Which belt are the bags coming out on?
      responses:
        - target: Στον δύο.
          meaning: On number two.
        - target: Θα το δείξει η οθόνη.
          meaning: The screen will show it.
    trolley:
      target: Πού έχει καρότσια για τις αποσκευές;
      english: Where are the luggage trolleys?
      responses:
        - target: Δίπλα στην πόρτα, θέλουν κέρμα.
          meaning: By the door. They need a coin.
        - target: Έξω από τις αφίξεις.
          meaning: Outside arrivals.
    to-town:
      intent: ask_way_into_town
      target: Πώς πάω πιο φτηνά στην πόλη;
      english: What’s the cheapest way into town?
      responses:
        - target: Με το λεωφορείο, ακριβώς απέξω.
          meaning: By bus, right outside.
        - target: Τέτοια ώρα μόνο με ταξί.
          meaning: At this hour, only by taxi.
    hire-car:
      target: Πού παραλαμβάνω το νοικιασμένο αυτοκίνητο;
      english: Where do I collect my hire car?
      responses:
        - target: Τα γραφεία είναι στις αφίξεις.
          meaning: The desks are in arrivals.
        - target: Θα έρθει βανάκι να σας πάρει.
          meaning: A minibus will come for you.
    cash:
      target: Υπάρχει μηχάνημα για ανάληψη;
      english: Is there a cash machine?
      responses:
        - target: Δεξιά, πριν την έξοδο.
          meaning: On the right, before the exit.
        - target: Ναι, αλλά κρατάει προμήθεια.
          meaning: Yes, but it charges a fee.
    sim:
      target: Πού μπορώ να αγοράσω κάρτα σιμ;
      english: Where can I buy a SIM card?
      responses:
        - target: Στο μαγαζί με τα ηλεκτρονικά.
          meaning: In the electronics shop.
        - target: Καλύτερα στην πόλη, με διαβατήριο.
          meaning: Better in town, with your passport.
    report-wheelchair-damage:
      intent: report_wheelchair_damage
      target: Το αναπηρικό μου αμαξίδιο έπαθε ζημιά.
      english: My wheelchair has been damaged.
      responses:
        - target: Θα κάνουμε αμέσως δήλωση ζημιάς.
          meaning: We’ll file a damage report right away.
        - target: Θα σας δώσουμε ένα προσωρινά.
          meaning: We’ll give you one for the time being.
    report-missing-pushchair:
      intent: report_missing_pushchair
      target: Το παιδικό μας καρότσι δεν ήρθε.
      english: Our pushchair hasn’t arrived.
      responses:
        - target: Κοιτάξτε στις ογκώδεις αποσκευές.
          meaning: Check at oversized baggage.
        - target: Έχετε το απόκομμα της αποσκευής;
          meaning: Do you have the baggage tag?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Όχι, το δώσαμε στην πύλη χωρίς απόκομμα.
              english: No, we handed it in at the gate without a tag.
  Problems:
    bag-missing:
      intent: report_lost_luggage
      target: Η βαλίτσα μου δεν ήρθε.
      english: My suitcase hasn’t arrived.
      responses:
        - target: Έχετε το απόκομμα;
          meaning: Do you have the baggage tag?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Έρχεται με την επόμενη πτήση.
          meaning: It’s coming on the next flight.
    deliver:
      intent: ask_luggage_delivery
      target: Θα μου τη στείλετε στο ξενοδοχείο;
      english: Will you send it to my hotel?
      responses:
        - target: Ναι, γράψτε τη διεύθυνση.
          meaning: Yes, write down the address.
        - target: Θα σας τηλεφωνήσουμε πρώτα.
          meaning: We’ll phone you first.
    damaged:
      intent: report_damaged_luggage
      target: Μου έσπασαν τη βαλίτσα.
      english: My suitcase has been broken.
      responses:
        - target: Κάντε δήλωση πριν φύγετε.
          meaning: File a report before you leave.
        - target: Να δω τη ζημιά;
          meaning: May I see the damage?
          answers:
            - target: Ναι, εδώ είναι.
              english: Yes, it’s here.
            - target: Σας δείχνω φωτογραφία.
              english: I’ll show you a photo.
    on-time:
      intent: ask_flight_delayed
      target: Η πτήση φεύγει στην ώρα της;
      english: Is the flight leaving on time?
      responses:
        - target: Προς το παρόν, ναι.
          meaning: For now, yes.
        - target: Έχει μία ώρα καθυστέρηση.
          meaning: It’s an hour late.
    cancelled:
      intent: report_flight_cancelled
      target: Ακυρώθηκε η πτήση μου, τι κάνω τώρα;
      english: My flight is cancelled. What do I do now?
      responses:
        - target: Σας βάζουμε στην αυριανή.
          meaning: We’re putting you on tomorrow’s.
        - target: Πηγαίνετε στο γραφείο της εταιρείας.
          meaning: Go to the airline’s desk.
    hotel:
      intent: ask_delay_vouchers
      target: Καλύπτετε φαγητό και ξενοδοχείο;
      english: Do you cover food and a hotel?
      responses:
        - target: Ναι, θα σας δώσουμε κουπόνια.
          meaning: Yes, we’ll give you vouchers.
        - target: Κρατήστε τις αποδείξεις και κάντε αίτηση.
          meaning: Keep the receipts and make a claim.
    missed:
      target: Έχασα την ανταπόκριση λόγω καθυστέρησης.
      english: I missed my connection because of a delay.
      responses:
        - target: Είναι στην ίδια κράτηση;
          meaning: Is it on the same booking?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι, σε ξεχωριστή.
              english: No, on a separate one.
        - target: Έχω θέση στη βραδινή.
          meaning: I have a seat on the evening flight.
    confirmation:
      target: Μου δίνετε βεβαίωση για την ασφάλεια;
      english: Could you give me written confirmation for my insurance?
      responses:
        - target: Σας την τυπώνω τώρα.
          meaning: I’ll print it now.
        - target: Θα τη ζητήσετε ηλεκτρονικά.
          meaning: You’ll need to request it online.
    left-on-plane:
      target: Ξέχασα το κινητό στο αεροπλάνο.
      english: I left my phone on the plane.
      responses:
        - target: Σε ποια θέση καθόσασταν;
          meaning: Which seat were you in?
          answers:
            - target: Στη σειρά {number}.
              english: In row {number}.
              slots: {number: number=12}
            - target: Δεν θυμάμαι.
              english: I don’t remember.
        - target: Περιμένετε, παίρνω το πλήρωμα.
          meaning: Wait, I’m calling the crew.
    wind:
      target: Πετάνε τα αεροπλάνα με τόσο αέρα;
      english: Are planes flying in this much wind?
      responses:
        - target: Ναι, κανονικά.
          meaning: Yes, as normal.
        - target: Περιμένουμε να πέσει.
          meaning: We’re waiting for it to drop.
    report-missed-flight:
      intent: report_missed_flight
      target: Έχασα την πτήση μου.
      english: I’ve missed my flight.
      responses:
        - target: Θα δω αν έχει θέση στην επόμενη.
          meaning: I’ll see if there’s a seat on the next one.
        - target: Πρέπει να βγάλετε νέο εισιτήριο.
          meaning: You’ll have to buy a new ticket.
    ask-rebooking:
      intent: ask_rebooking
      target: Μπορείτε να με βάλετε στην επόμενη πτήση;
      english: Can you put me on the next flight?
      responses:
        - target: Ναι, υπάρχει θέση.
          meaning: Yes, there’s a seat.
        - target: Είναι γεμάτη, έχει θέση αύριο.
          meaning: It’s full; there’s a seat tomorrow.
