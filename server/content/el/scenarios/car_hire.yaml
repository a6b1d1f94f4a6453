note: >-
  Bring your licence, passport and the driver’s own card, and photograph the car before you leave. Insurance often excludes dirt roads,
  tyres and the underside, and taking the car on a ferry usually needs permission. A car licence may not cover a scooter, so ask first.
sections:
  Booking:
    collect-hire-car:
      intent: collect_hire_car
      target: Έχω κλείσει αυτοκίνητο στο όνομα {name}.
      english: I’ve booked a car in the name of {name}.
      slots: {name: name}
      responses:
        - target: Δίπλωμα και διαβατήριο, παρακαλώ.
          meaning: Licence and passport, please.
        - target: Έχετε τον αριθμό της κράτησης;
          meaning: Do you have the booking number?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Μισό λεπτό να κοιτάξω.
              english: Just a moment while I look.
    hire-car:
      intent: hire_car
      target: Θέλω να νοικιάσω αυτοκίνητο για {duration}.
      english: I’d like to hire a car for {duration}.
      slots: {duration: duration=three_days}
      responses:
        - target: Μικρό ή μεγάλο;
          meaning: Small or large?
          answers:
            - target: Μικρό.
              english: Small.
            - target: Μεγάλο.
              english: Large.
        - target: Δεν έχουμε κανένα διαθέσιμο.
          meaning: We have none available.
    hire-scooter:
      target: Μπορώ να νοικιάσω μηχανάκι με αυτό το δίπλωμα;
      english: Can I hire a scooter with this licence?
      responses:
        - target: Ναι, και το κράνος είναι υποχρεωτικό.
          meaning: Yes, and a helmet is compulsory.
        - target: Όχι, θέλει δίπλωμα μηχανής.
          meaning: No, you need a motorcycle licence.
    ask-automatic-car:
      intent: ask_automatic_car
      target: Έχετε αυτόματο;
      english: Do you have an automatic?
      responses:
        - target: Ναι, με επιπλέον χρέωση.
          meaning: Yes, at an extra charge.
        - target: Μόνο με ταχύτητες.
          meaning: Only manual.
    ask-hire-child-seat:
      intent: ask_hire_child_seat
      target: Χρειάζομαι κάθισμα για παιδί {child_age}.
      english: I need a car seat for a child aged {child_age}.
      slots: {child_age: child_seat_age=2}
      responses:
        - target: Πόσα κιλά είναι;
          meaning: How much does the child weigh?
          answers:
            - target: '{kilo_count}.'
              english: '{kilo_count}.'
              slots: {kilo_count: kilo_count}
            - target: Δεν ξέρω.
              english: I don’t know.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
    ask-hand-controls:
      intent: ask_hand_controls
      target: Έχετε αυτοκίνητο με χειριστήρια χειρός για οδηγό με αναπηρία;
      english: Do you have a car with hand controls for a disabled driver?
      responses:
        - target: Μόνο με κράτηση από πριν.
          meaning: Only if booked in advance.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
    driver-age:
      speakerRole: staff
      target: Πόσων χρονών είναι ο οδηγός;
      english: How old is the driver?
      responses:
        - target: Είμαι {age}.
          meaning: I’m {age}.
          slots: {age: age}
        - target: Ορίστε το δίπλωμα.
          meaning: Here’s the licence.
    present-driving-licence:
      intent: present_driving_licence
      target: Ορίστε το δίπλωμά μου.
      english: Here’s my driving licence.
      responses:
        - target: Θα βγάλω μια φωτοτυπία.
          meaning: I’ll make a photocopy.
        - target: Έχετε και διεθνές δίπλωμα;
          meaning: Do you have an international permit too?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Όχι.
              english: No.
    add-second-driver:
      intent: add_second_driver
      target: Μπορώ να προσθέσω δεύτερο οδηγό;
      english: Can I add a second driver?
      responses:
        - target: Ναι, με πέντε ευρώ τη μέρα.
          meaning: Yes, for five euros a day.
        - target: Πρέπει να έρθει εδώ με το δίπλωμα.
          meaning: They must come here with their licence.
  Insurance:
    full-cover:
      speakerRole: staff
      target: Θέλετε πλήρη ασφάλεια χωρίς απαλλαγή;
      english: Do you want full insurance with no excess?
      responses:
        - target: Πόσο κάνει τη μέρα;
          meaning: How much is it per day?
        - target: Όχι, ευχαριστώ.
          meaning: No, thank you.
    ask-insurance-cover:
      intent: ask_insurance_cover
      target: Τι καλύπτει η ασφάλεια;
      english: What does the insurance cover?
      responses:
        - target: Ζημιές και κλοπή, όχι λάστιχα και τζάμια.
          meaning: Damage and theft, but not tyres or glass.
        - target: Μόνο ζημιές σε τρίτους.
          meaning: Third-party damage only.
    ask-insurance-excess:
      intent: ask_insurance_excess
      target: Πόση είναι η απαλλαγή;
      english: How much is the excess?
      responses:
        - target: Οχτακόσια ευρώ.
          meaning: Eight hundred euros.
        - target: Δεν έχει απαλλαγή.
          meaning: There’s no excess.
    decline-extra-insurance:
      intent: decline_extra_insurance
      target: Δεν θέλω επιπλέον ασφάλεια.
      english: I don’t want any extra insurance.
      responses:
        - target: Τότε θα δεσμεύσουμε εγγύηση.
          meaning: Then we’ll hold a deposit.
        - target: Εντάξει, υπογράψτε εδώ.
          meaning: All right, sign here.
    ask-hire-deposit:
      intent: ask_hire_deposit
      target: Πόση είναι η εγγύηση;
      english: How much is the deposit?
      responses:
        - target: Πεντακόσια ευρώ, σε πιστωτική.
          meaning: Five hundred euros, on a credit card.
        - target: Δεν κρατάμε εγγύηση.
          meaning: We don’t take a deposit.
    dirt-roads:
      target: Επιτρέπεται να πάω σε χωματόδρομο;
      english: May I drive on dirt roads?
      responses:
        - target: Όχι, δεν σας καλύπτει η ασφάλεια.
          meaning: No, the insurance won’t cover you.
        - target: Μόνο με το τζιπ.
          meaning: Only in the four-wheel drive.
    take-on-ferry:
      target: Μπορώ να το βάλω στο πλοίο;
      english: Can I take it on a ferry?
      responses:
        - target: Μόνο με γραπτή άδεια από εμάς.
          meaning: Only with our written permission.
        - target: Όχι, πρέπει να μείνει στο νησί.
          meaning: No, it must stay on the island.
    ask-cross-border:
      intent: ask_cross_border
      target: Μπορώ να περάσω τα σύνορα με αυτό;
      english: Can I drive it across the border?
      responses:
        - target: Όχι, μόνο μέσα στην Ελλάδα.
          meaning: No, only within Greece.
        - target: Χρειάζεται ειδική άδεια και ασφάλεια.
          meaning: It needs special permission and insurance.
  Collecting and returning:
    ask-fuel-type:
      intent: ask_fuel_type
      target: Τι καύσιμο παίρνει;
      english: What fuel does it take?
      responses:
        - target: Αμόλυβδη βενζίνη.
          meaning: Unleaded petrol.
        - target: Πετρέλαιο.
          meaning: Diesel.
    ask-return-full:
      intent: ask_return_full
      target: Το επιστρέφω γεμάτο;
      english: Do I return it with a full tank?
      responses:
        - target: Ναι, γεμάτο.
          meaning: Yes, full.
        - target: Με όσο καύσιμο το πήρατε.
          meaning: With as much fuel as it had when you took it.
    note-existing-damage:
      intent: note_existing_damage
      target: Έχει μια γρατζουνιά εδώ. Σημειώστε την, παρακαλώ.
      english: There’s a scratch here. Please note it down.
      responses:
        - target: Τη σημειώνω τώρα.
          meaning: I’m noting it now.
        - target: Είναι ήδη στο συμβόλαιο.
          meaning: It’s already on the contract.
    ask-breakdown-number:
      intent: ask_breakdown_number
      answerInput: number
      target: Ποιον παίρνω αν χαλάσει;
      english: Who do I call if it breaks down?
      responses:
        - target: Την οδική βοήθεια, σε αυτόν τον αριθμό.
          meaning: Roadside assistance, on this number.
        - target: Πάρτε πρώτα εμάς.
          meaning: Call us first.
    return-when:
      speakerRole: staff
      target: Πότε θα το επιστρέψετε;
      english: When will you return it?
      responses:
        - target: '{day} {at_time}.'
          meaning: '{day} {at_time}.'
          slots: {day: day, at_time: at_time=10:00}
        - target: Σε {duration}.
          meaning: In {duration}.
          slots: {duration: duration}
    ask-where-return-car:
      intent: ask_where_return_car
      target: Πού επιστρέφω το αυτοκίνητο;
      english: Where do I return the car?
      responses:
        - target: Εδώ, στο γραφείο.
          meaning: Here, at the office.
        - target: Στο πάρκινγκ του αεροδρομίου.
          meaning: In the airport car park.
    dispute-car-damage:
      intent: dispute_car_damage
      target: Αυτή η ζημιά υπήρχε ήδη.
      english: That damage was already there.
      responses:
        - target: Έχετε φωτογραφίες;
          meaning: Do you have photos?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Έχετε δίκιο, είναι σημειωμένη.
          meaning: You’re right, it’s been noted.
