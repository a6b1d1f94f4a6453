note: >-
  Open with “Signómi” and people will often walk you part of the way. Listen for “efthía” (straight on), “dexiá” (right) and “aristerá”
  (left). Directions go by churches, squares and kiosks more than by street names, and “pio káto” just means further along.
sections:
  Asking the way:
    looking-for:
      speakerRole: staff
      target: Ψάχνετε κάτι;
      english: Are you looking for something?
      responses:
        - target: Θέλω να πάω {place}.
          meaning: I want to go to {place}.
          slots: {place: place}
        - target: Όχι, ευχαριστώ.
          meaning: No, thank you.
    ask-nearest-place:
      intent: ask_nearest_place
      target: Πού είναι {nearest_place};
      english: Where is {nearest_place}?
      slots: {nearest_place: nearest_place}
      responses:
        - target: Ευθεία και στο φανάρι δεξιά.
          meaning: Straight on, and right at the lights.
        - target: Δεν έχει εδώ κοντά.
          meaning: There isn’t one near here.
        - target: Δεν ξέρω, δεν είμαι από εδώ.
          meaning: I don’t know. I’m not from here.
    ask-way-to-place:
      intent: ask_way_to_place
      target: Πώς πάω {place};
      english: How do I get to {place}?
      slots: {place: place=railway_station}
      responses:
        - target: Στο δεύτερο στενό αριστερά, και μετά ευθεία.
          meaning: Second side street on the left, then straight on.
        - target: Με τα πόδια ή με αυτοκίνητο;
          meaning: On foot or by car?
          answers:
            - target: Με τα πόδια.
              english: On foot.
            - target: Με αυτοκίνητο.
              english: By car.
            - target: Με λεωφορείο.
              english: By bus.
    ask-way-to-address:
      intent: ask_way_to_address
      target: Θέλω να πάω {address}.
      english: I want to go to {address}.
      slots: {address: address}
      responses:
        - target: Είναι ο επόμενος παράλληλος δρόμος.
          meaning: It’s the next parallel street.
        - target: Δεν την ξέρω, ρωτήστε στο περίπτερο.
          meaning: I don’t know it. Ask at the kiosk.
    state-lost:
      intent: state_lost
      target: Έχω χαθεί.
      english: I’m lost.
      responses:
        - target: Πού θέλετε να πάτε;
          meaning: Where do you want to go?
          answers:
            - target: '{place}.'
              english: To {place}.
              slots: {place: place}
            - target: Σας δείχνω στον χάρτη.
              english: I’ll show you on the map.
        - target: Μην ανησυχείτε, θα σας βοηθήσω.
          meaning: Don’t worry, I’ll help you.
    ask-show-on-map:
      intent: ask_show_on_map
      target: Μου δείχνετε στον χάρτη;
      english: Can you show me on the map?
      responses:
        - target: Είμαστε εδώ και πάτε εκεί.
          meaning: We’re here, and you’re going there.
        - target: Δεν βλέπω χωρίς γυαλιά.
          meaning: I can’t see without my glasses.
    ask-point-way:
      intent: ask_point_way
      target: Μου δείχνετε προς τα πού;
      english: Could you point the way?
      responses:
        - target: Προς τα εκεί.
          meaning: That way.
        - target: Από εκεί που ήρθατε.
          meaning: The way you came.
    ask-street-name:
      intent: ask_street_name
      target: Ποια οδός είναι αυτή;
      english: What street is this?
      responses:
        - target: Το γράφει η πινακίδα στη γωνία.
          meaning: It’s on the sign at the corner.
        - target: Εδώ οι δρόμοι δεν έχουν ονόματα.
          meaning: The streets here have no names.
    ask-guide-there:
      intent: ask_guide_there
      target: Μπορείτε να με συνοδεύσετε ως εκεί;
      english: Could you guide me there?
      responses:
        - target: Ναι, ελάτε μαζί μου.
          meaning: Yes, come with me.
        - target: Συγγνώμη, βιάζομαι.
          meaning: Sorry, I’m in a hurry.
    ask-where-embassy:
      intent: ask_where_embassy
      target: Πού είναι η πρεσβεία ή το προξενείο της χώρας μου;
      english: Where is my country’s embassy or consulate?
      responses:
        - target: Από ποια χώρα είστε;
          meaning: Which country are you from?
          answers:
            - target: '{from_country}.'
              english: '{from_country}.'
              slots: {from_country: from_country}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
        - target: Οι πρεσβείες είναι στην Αθήνα.
          meaning: The embassies are in Athens.
  How far:
    ask-is-far:
      intent: ask_is_far
      target: Είναι μακριά;
      english: Is it far?
      responses:
        - target: Όχι, εδώ δίπλα.
          meaning: No, it’s just nearby.
        - target: Ναι, κάνα δυο χιλιόμετρα.
          meaning: Yes, a couple of kilometres.
    ask-walkable:
      intent: ask_walkable
      target: Μπορώ να πάω με τα πόδια;
      english: Can I walk there?
      responses:
        - target: Ναι, άνετα.
          meaning: Yes, easily.
        - target: Καλύτερα όχι, δεν έχει πεζοδρόμιο.
          meaning: Better not. There’s no pavement.
    ask-walking-minutes:
      intent: ask_walking_minutes
      target: Πόσα λεπτά είναι με τα πόδια;
      english: How many minutes on foot?
      responses:
        - target: Δέκα το πολύ.
          meaning: Ten at most.
        - target: Πάνω από μισή ώρα.
          meaning: Over half an hour.
    uphill:
      target: Έχει πολλή ανηφόρα;
      english: Is much of it uphill?
      responses:
        - target: Ναι, πηγαίνετε σιγά σιγά.
          meaning: Yes, take it slowly.
        - target: Όχι, είναι κατηφόρα.
          meaning: No, it’s downhill.
    ask-way-without-steps:
      intent: ask_way_without_steps
      target: Υπάρχει δρόμος χωρίς σκαλιά;
      english: Is there a way without steps?
      responses:
        - target: Ναι, αλλά κάνει κύκλο.
          meaning: Yes, but it’s the long way round.
        - target: Δυστυχώς όχι.
          meaning: Unfortunately not.
  Checking:
    past-church:
      speakerRole: staff
      target: Θα περάσετε την εκκλησία και θα στρίψετε.
      english: Go past the church and then turn.
      responses:
        - target: Δεξιά ή αριστερά;
          meaning: Right or left?
        - target: Κατάλαβα, ευχαριστώ.
          meaning: I understand, thank you.
    wrong-way:
      speakerRole: staff
      target: Πάτε ανάποδα.
      english: You’re going the wrong way.
      responses:
        - target: Δηλαδή γυρίζω πίσω;
          meaning: So I turn back?
        - target: Ευχαριστώ που μου το είπατε.
          meaning: Thanks for telling me.
    confirm-direction:
      intent: confirm_direction
      target: Καλά πάω από εδώ;
      english: Is this the right way?
      responses:
        - target: Ναι, συνεχίστε.
          meaning: Yes, keep going.
        - target: Όχι, γυρίστε πίσω.
          meaning: No, turn back.
    confirm-left:
      intent: confirm_left
      target: Στρίβω αριστερά;
      english: Do I turn left?
      responses:
        - target: Ναι, αριστερά.
          meaning: Yes, left.
        - target: Όχι, δεξιά.
          meaning: No, right.
    confirm-right:
      intent: confirm_right
      target: Στρίβω δεξιά;
      english: Do I turn right?
      responses:
        - target: Ναι, δεξιά.
          meaning: Yes, right.
        - target: Όχι, αριστερά.
          meaning: No, left.
    confirm-straight:
      intent: confirm_straight
      target: Όλο ευθεία;
      english: Straight on?
      responses:
        - target: Ναι, μέχρι το τέλος του δρόμου.
          meaning: Yes, to the end of the road.
        - target: Μέχρι την πλατεία, και ξαναρωτήστε.
          meaning: As far as the square, then ask again.
    ask-entrance:
      intent: ask_entrance
      target: Πού είναι η είσοδος;
      english: Where’s the entrance?
      responses:
        - target: Από την άλλη πλευρά.
          meaning: On the other side.
        - target: Ακριβώς μπροστά σας.
          meaning: Right in front of you.
    ask-exit:
      intent: ask_exit
      target: Πού είναι η έξοδος;
      english: Where’s the exit?
      responses:
        - target: Στο βάθος δεξιά.
          meaning: At the back on the right.
        - target: Ακολουθήστε τα βέλη.
          meaning: Follow the arrows.
