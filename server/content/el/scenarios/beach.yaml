note: >-
  Beaches are public, so you may lay your towel free of charge away from the sunbeds. Take a sunbed and the attendant will come over; say
  “Yia sas” and ask the price before settling. Many beaches have no lifeguard, and the summer north wind can be strong.
sections:
  Settling in:
    sunbeds:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: Πόσο έχουν δύο ξαπλώστρες με ομπρέλα;
      english: How much are two sunbeds and a parasol?
      responses:
        - target: Είκοσι ευρώ για όλη τη μέρα.
          meaning: Twenty euros for the whole day.
        - target: Είναι δωρεάν αν παραγγείλετε κάτι.
          meaning: They’re free if you order something.
    front-row:
      target: Έχει τίποτα στην πρώτη σειρά;
      english: Is there anything in the front row?
      responses:
        - target: Το σετ στην άκρη.
          meaning: The set at the end.
        - target: Είναι όλα κρατημένα.
          meaning: They’re all reserved.
    how-long:
      speakerRole: staff
      target: Θα μείνετε όλη μέρα;
      english: Will you be staying all day?
      responses:
        - target: Ναι, ως το απόγευμα.
          meaning: Yes, until the late afternoon.
        - target: Μόνο για μια βουτιά.
          meaning: Just for a dip.
    towel:
      target: Πού μπορούμε να απλώσουμε την πετσέτα μας;
      english: Where can we lay our own towel?
      responses:
        - target: Όπου δεν έχει ξαπλώστρες.
          meaning: Wherever there are no sunbeds.
        - target: Στα αρμυρίκια έχει και σκιά.
          meaning: There’s shade by the tamarisks too.
    move:
      target: Μας γυρίζετε λίγο την ομπρέλα;
      english: Could you turn our parasol a little?
      responses:
        - target: Έτσι είναι καλύτερα;
          meaning: Is that better?
          answers:
            - target: Ναι, μια χαρά.
              english: Yes, that’s fine.
            - target: Λίγο ακόμα.
              english: A little more.
        - target: Είναι σταθερή, θα τραβήξω την ξαπλώστρα.
          meaning: It’s fixed. I’ll move the sunbed.
    pay:
      speakerRole: staff
      target: Να πληρωθώ για τις ξαπλώστρες;
      english: May I take payment for the sunbeds?
      responses:
        - target: Ναι, παίρνετε κάρτα;
          meaning: Yes, do you take cards?
        - target: Πληρώσαμε ήδη, να η απόδειξη.
          meaning: We’ve already paid. Here’s the receipt.
    showers:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Υπάρχουν ντους και αποδυτήρια;
      english: Are there showers and changing rooms?
      responses:
        - target: Πίσω από την καντίνα.
          meaning: Behind the snack van.
        - target: Όχι, η παραλία δεν είναι οργανωμένη.
          meaning: No, this beach has no facilities.
    ramp:
      target: Υπάρχει ράμπα για αμαξίδιο ως το νερό;
      english: Is there a wheelchair ramp down to the water?
      responses:
        - target: Ναι, δίπλα στον ναυαγοσώστη.
          meaning: Yes, next to the lifeguard.
        - target: Μόνο ως τις ομπρέλες.
          meaning: Only as far as the parasols.
  Swimming:
    lifeguard:
      intent: ask_lifeguard
      isKeyPhrase: true
      isWidgetEligible: true
      target: Έχει ναυαγοσώστη εδώ;
      english: Is there a lifeguard here?
      responses:
        - target: Ναι, μέχρι τις έξι.
          meaning: Yes, until six.
        - target: Όχι, να προσέχετε.
          meaning: No, so take care.
    shallow:
      isKeyPhrase: true
      target: Είναι ρηχά για τα παιδιά;
      english: Is it shallow enough for children?
      responses:
        - target: Ναι, πατώνουν για πολλά μέτρα.
          meaning: Yes, they can stand a long way out.
        - target: Όχι, βαθαίνει απότομα.
          meaning: No, it gets deep suddenly.
    currents:
      target: Έχει ρεύματα;
      english: Are there currents?
      responses:
        - target: Ναι, μην περάσετε τις σημαδούρες.
          meaning: Yes, don’t go past the buoys.
        - target: Όχι μέσα στον κόλπο.
          meaning: Not inside the bay.
    red-flag:
      speakerRole: staff
      target: Έχει κόκκινη σημαία, βγείτε έξω!
      english: The red flag is up. Get out of the water!
      responses:
        - target: Βγαίνουμε αμέσως.
          meaning: We’re coming out now.
        - target: Συγγνώμη, δεν την είδα.
          meaning: Sorry, I didn’t see it.
    jellyfish:
      target: Έχει τσούχτρες ή αχινούς;
      english: Are there jellyfish or sea urchins?
      responses:
        - target: Αχινούς μόνο στα βράχια.
          meaning: Urchins, only on the rocks.
        - target: Σήμερα έβγαλε τσούχτρες.
          meaning: Jellyfish have come in today.
    stung:
      intent: report_jellyfish_sting
      target: Με τσίμπησε μέδουσα.
      english: I’ve been stung by a jellyfish.
      responses:
        - target: Ξεπλύνετε με θαλασσινό νερό, μην τρίβετε.
          meaning: Rinse with sea water and don’t rub.
        - target: Ελάτε, έχω φαρμακείο.
          meaning: Come here, I have a first-aid kit.
    snorkel:
      target: Πού είναι ωραία για μάσκα;
      english: Where is good for snorkelling?
      responses:
        - target: Δεξιά, κοντά στα βράχια.
          meaning: On the right, near the rocks.
        - target: Σήμερα είναι θολά τα νερά.
          meaning: The water is murky today.
    watch:
      intent: ask_watch_belongings
      target: Ρίχνετε μια ματιά στα πράγματά μας;
      english: Could you keep an eye on our things?
      responses:
        - target: Ναι, πηγαίνετε, εδώ θα είμαι.
          meaning: Yes, go on, I’ll be here.
        - target: Συγγνώμη, φεύγουμε σε λίγο.
          meaning: Sorry, we’re leaving soon.
  During the day:
    order:
      speakerRole: staff
      target: Να σας φέρω κάτι δροσερό;
      english: Can I bring you something cold?
      responses:
        - target: Δύο παγωμένα νερά.
          meaning: Two ice-cold waters.
        - target: Αργότερα, ευχαριστούμε.
          meaning: Later, thank you.
    canoe:
      target: Νοικιάζετε κανό ή σανίδες;
      english: Do you hire out canoes or boards?
      responses:
        - target: Ναι, με την ώρα.
          meaning: Yes, by the hour.
        - target: Όχι με τέτοιον αέρα.
          meaning: Not in this wind.
    sheltered:
      isKeyPhrase: true
      target: Ποια παραλία δεν την πιάνει ο αέρας;
      english: Which beach is out of the wind?
      responses:
        - target: Με βοριά, πηγαίνετε στις νότιες.
          meaning: In a northerly, go to the southern ones.
        - target: Ο επόμενος κόλπος είναι πιο ήρεμος.
          meaning: The next bay is calmer.
    lunch:
      target: Μας κρατάτε την ομπρέλα όσο τρώμε;
      english: Will you keep our parasol while we eat?
      responses:
        - target: Ναι, αφήστε τις πετσέτες.
          meaning: Yes, leave your towels.
        - target: Για μία ώρα το πολύ.
          meaning: For an hour at most.
    boat:
      answerInput: time
      target: Πότε γυρίζει το τελευταίο καραβάκι;
      english: When does the last boat go back?
      responses:
        - target: Στις έξι, από τον μόλο.
          meaning: At six, from the jetty.
        - target: Σε λίγο, μην το χάσετε.
          meaning: Soon. Don’t miss it.
    rubbish:
      target: Πού πετάμε τα σκουπίδια;
      english: Where do we put our rubbish?
      responses:
        - target: Έχει κάδο στον δρόμο.
          meaning: There’s a bin on the road.
        - target: Πάρτε τα μαζί σας, παρακαλώ.
          meaning: Take it with you, please.
