note: >-
  Small boats to beaches and islets sell tickets on the quay or on board, often for cash. Wind can cancel boats and cable cars at short
  notice, so always ask the time of the last one back. For the big ships between islands, see Ferry.
sections:
  Boat tickets:
    one-way-or-return:
      speakerRole: staff
      target: Απλό ή με επιστροφή;
      english: Single or return?
      responses:
        - target: Με επιστροφή.
          meaning: Return.
        - target: Απλό.
          meaning: Single.
    buy-ferry-tickets:
      intent: buy_ferry_tickets
      target: '{ticket_count} για το επόμενο καραβάκι, παρακαλώ.'
      english: '{ticket_count} for the next boat, please.'
      slots: {ticket_count: ticket_count}
      responses:
        - target: Με επιστροφή;
          meaning: Return?
          answers:
            - target: Ναι, με επιστροφή.
              english: Yes, return.
            - target: Όχι, απλή διαδρομή.
              english: No, one way.
        - target: Πληρώνετε μέσα.
          meaning: You pay on board.
    ask-next-boat:
      intent: ask_next_boat
      target: Πότε φεύγει το επόμενο καραβάκι;
      english: When’s the next boat?
      responses:
        - target: Στις έντεκα.
          meaning: At eleven.
        - target: Μόλις γεμίσει.
          meaning: As soon as it’s full.
    ask-boat-pier:
      intent: ask_boat_pier
      target: Από πού φεύγει το καραβάκι;
      english: Where does the boat leave from?
      responses:
        - target: Από την άκρη του μόλου.
          meaning: From the end of the jetty.
        - target: Από το παλιό λιμάνι.
          meaning: From the old port.
    confirm-boat-destination:
      intent: confirm_boat_destination
      target: Πάει αυτό το πλοίο {to_port};
      english: Does this boat go {to_port}?
      slots: {to_port: to_port=aegina}
      responses:
        - target: Ναι, ανεβείτε.
          meaning: Yes, come aboard.
        - target: Όχι, ρωτήστε στο λιμεναρχείο.
          meaning: No, ask at the port authority.
    ask-crossing-duration:
      intent: ask_crossing_duration
      target: Πόση ώρα κάνει να περάσει απέναντι;
      english: How long is the crossing?
      responses:
        - target: Είκοσι λεπτά.
          meaning: Twenty minutes.
        - target: Μία ώρα, ανάλογα με τον καιρό.
          meaning: An hour, depending on the weather.
    ask-car-on-ferry:
      intent: ask_car_on_ferry
      target: Μπορώ να βάλω αυτοκίνητο στο φέρι;
      english: Can I take a car on the ferry?
      responses:
        - target: Ναι, με ξεχωριστό εισιτήριο.
          meaning: Yes, with a separate ticket.
        - target: Όχι, παίρνει μόνο επιβάτες.
          meaning: No, it takes passengers only.
    ask-boat-trip:
      intent: ask_boat_trip
      target: Έχει σήμερα εκδρομή με καραβάκι;
      english: Is there a boat trip today?
      responses:
        - target: Ναι, φεύγουμε στις δέκα.
          meaning: Yes, we leave at ten.
        - target: Όχι, έχει πολύ αέρα.
          meaning: No, it’s too windy.
    ask-last-boat:
      intent: ask_last_boat
      target: Πότε γυρίζει το τελευταίο καραβάκι;
      english: When’s the last boat back?
      responses:
        - target: Στις έξι, μην αργήσετε.
          meaning: At six. Don’t be late.
        - target: Υπάρχει μόνο ένα, στις τέσσερις.
          meaning: There’s only one, at four.
    ask-board-with-wheelchair:
      intent: ask_board_with_wheelchair
      target: Μπορώ να επιβιβαστώ με αναπηρικό αμαξίδιο;
      english: Can I get on with a wheelchair?
      responses:
        - target: Ναι, θα σας βοηθήσουμε.
          meaning: Yes, we’ll help you.
        - target: Δυστυχώς έχει σκαλιά.
          meaning: I’m afraid there are steps.
  On board:
    mind-step:
      speakerRole: staff
      target: Προσοχή στο σκαλί, δώστε μου το χέρι.
      english: Mind the step. Give me your hand.
      responses:
        - target: Ευχαριστώ.
          meaning: Thank you.
        - target: Πάρτε πρώτα το παιδί.
          meaning: Take the child first.
    ask-sea-rough:
      intent: ask_sea_rough
      target: Έχει κύμα σήμερα;
      english: Is the water rough today?
      responses:
        - target: Λίγο, θα κουνήσει.
          meaning: A little. It’ll be bumpy.
        - target: Όχι, είναι λάδι.
          meaning: No, it’s flat calm.
    ask-life-jackets:
      intent: ask_life_jackets
      target: Πού είναι τα σωσίβια;
      english: Where are the life jackets?
      responses:
        - target: Κάτω από τα καθίσματα.
          meaning: Under the seats.
        - target: Σε εκείνο το κιβώτιο.
          meaning: In that locker.
    ask-sit-on-deck:
      intent: ask_sit_on_deck
      target: Μπορούμε να καθίσουμε έξω στο κατάστρωμα;
      english: Can we sit out on deck?
      responses:
        - target: Ναι, αλλά θα βραχείτε.
          meaning: Yes, but you’ll get wet.
        - target: Όχι με τέτοιον καιρό.
          meaning: Not in this weather.
    report-seasick:
      intent: report_seasick
      target: Με έπιασε ναυτία.
      english: I feel seasick.
      responses:
        - target: Κοιτάτε τον ορίζοντα.
          meaning: Keep looking at the horizon.
        - target: Ορίστε μια σακούλα.
          meaning: Here’s a bag.
    swim-stop:
      target: Θα κάνουμε στάση για μπάνιο;
      english: Will we stop for a swim?
      responses:
        - target: Ναι, για μία ώρα.
          meaning: Yes, for an hour.
        - target: Αν το επιτρέψει ο καιρός.
          meaning: Weather permitting.
    be-back:
      speakerRole: staff
      target: Να είστε πίσω στην ώρα σας.
      english: Be back on time.
      responses:
        - target: Τι ώρα ακριβώς;
          meaning: What time exactly?
        - target: Στο ίδιο σημείο;
          meaning: At the same spot?
  Cable cars:
    ask-cable-car-running:
      intent: ask_cable_car_running
      target: Λειτουργεί το τελεφερίκ;
      english: Is the cable car running?
      responses:
        - target: Ναι, κανονικά.
          meaning: Yes, as normal.
        - target: Όχι, σταμάτησε λόγω αέρα.
          meaning: No, it’s stopped because of the wind.
    buy-cable-car-return:
      intent: buy_cable_car_return
      target: '{ticket_count} για πάνω, με επιστροφή, παρακαλώ.'
      english: '{ticket_count} to the top and back, please.'
      slots: {ticket_count: ticket_count}
      responses:
        - target: Ορίστε, κρατήστε το απόκομμα.
          meaning: Here you are. Keep the stub.
        - target: Την επιστροφή τη βγάζετε πάνω.
          meaning: You buy the return at the top.
    buy-cable-car-single:
      intent: buy_cable_car_single
      target: Ένα εισιτήριο μόνο για πάνω, παρακαλώ.
      english: One way up, please.
      responses:
        - target: Δέκα ευρώ.
          meaning: Ten euros.
        - target: Θα κατεβείτε με τα πόδια;
          meaning: Will you walk down?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Δεν ξέρω ακόμα.
              english: I don’t know yet.
    ask-view-at-top:
      intent: ask_view_at_top
      target: Έχει καλή ορατότητα πάνω;
      english: Is it clear at the top?
      responses:
        - target: Ναι, φαίνονται τα πάντα.
          meaning: Yes, you can see everything.
        - target: Όχι, έχει θολούρα.
          meaning: No, it’s hazy.
    ask-last-ride-down:
      intent: ask_last_ride_down
      target: Τι ώρα είναι το τελευταίο δρομολόγιο για κάτω;
      english: When’s the last ride down?
      responses:
        - target: Στις δέκα το βράδυ.
          meaning: At ten in the evening.
        - target: Σε μισή ώρα.
          meaning: In half an hour.
    buy-ski-pass:
      intent: buy_ski_pass
      target: Μια κάρτα για τους αναβατήρες για {duration}, παρακαλώ.
      english: A ski pass for {duration}, please.
      slots: {duration: duration=three_days}
      responses:
        - target: Ορίστε, υπάρχει και εγγύηση για την κάρτα.
          meaning: Here you are; there’s also a deposit for the card.
        - target: Έχουμε μόνο ημερήσιες κάρτες.
          meaning: We only have day passes.
