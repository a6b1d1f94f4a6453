note: >-
  “Yia sas” is a polite hello and goodbye at any hour. “Neh” means yes and “óchi” means no; an
  upward tilt of the head, often with a click of the tongue, also means no. Avoid thrusting an
  open palm towards anyone, since it is an insult.
sections:
  Greetings:
    hello:
      target: Γεια σας.
      english: Hello.
      responses:
        - target: Γεια σας, καλώς ήρθατε.
          meaning: Hello, welcome.
        - target: Χαίρετε, πείτε μου.
          meaning: Hello, how can I help?
    morning:
      target: Καλημέρα.
      english: Good morning.
      responses:
        - target: Καλημέρα σας!
          meaning: Good morning to you!
        - target: Καλημέρα, τι κάνετε;
          meaning: Good morning, how are you?
    evening:
      target: Καλησπέρα.
      english: Good evening.
      responses:
        - target: Καλησπέρα, περάστε.
          meaning: Good evening, come in.
        - target: Καλώς τους!
          meaning: Welcome, all of you!
    night:
      target: Καληνύχτα.
      english: Good night.
      responses:
        - target: Καλό βράδυ.
          meaning: Have a good evening.
        - target: Καλή ξεκούραση.
          meaning: Have a good rest.
    goodbye:
      target: Αντίο, καλή συνέχεια.
      english: Goodbye, enjoy the rest of your day.
      responses:
        - target: Στο καλό!
          meaning: Go well!
        - target: Επίσης, καλό ταξίδι.
          meaning: You too. Have a good trip.
    how-are-you:
      target: Τι κάνετε;
      english: How are you?
      responses:
        - target: Καλά, εσείς;
          meaning: Fine, and you?
        - target: Μια χαρά, ευχαριστώ.
          meaning: Very well, thanks.
    name:
      target: Πώς σας λένε;
      english: What’s your name?
      responses:
        - target: Μαρία. Εσάς;
          meaning: Maria. And yours?
        - target: Γιώργο, χάρηκα.
          meaning: Giorgos. Pleased to meet you.
    from:
      speakerRole: staff
      target: Από πού είστε;
      english: Where are you from?
      responses:
        - target: Από την Αγγλία.
          meaning: From England.
        - target: Από τη Σκωτία.
          meaning: From Scotland.
        - target: Από την Ουαλία.
          meaning: From Wales.
  Courtesy:
    thanks:
      target: Ευχαριστώ πολύ.
      english: Thank you very much.
      responses:
        - target: Παρακαλώ.
          meaning: You’re welcome.
        - target: Τίποτα, να είστε καλά.
          meaning: Not at all. Keep well.
    yes-please:
      target: Ναι, παρακαλώ.
      english: Yes, please.
      responses:
        - target: Ορίστε.
          meaning: Here you are.
        - target: Αμέσως.
          meaning: Right away.
    no-thanks:
      target: Όχι, ευχαριστώ.
      english: No, thank you.
      responses:
        - target: Όπως θέλετε.
          meaning: As you wish.
        - target: Σίγουρα;
          meaning: Are you sure?
    excuse-me:
      target: Με συγχωρείτε, να ρωτήσω κάτι;
      english: Excuse me, may I ask something?
      responses:
        - target: Βεβαίως, σας ακούω.
          meaning: Certainly, I’m listening.
        - target: Μισό λεπτό και έρχομαι.
          meaning: I’ll be with you in a moment.
    sorry:
      target: Συγγνώμη, δεν το ήθελα.
      english: Sorry, I didn’t mean to.
      responses:
        - target: Δεν πειράζει.
          meaning: Never mind.
        - target: Δεν έγινε τίποτα.
          meaning: No harm done.
  Understanding:
    english:
      target: Μιλάτε αγγλικά;
      english: Do you speak English?
      responses:
        - target: Λίγα.
          meaning: A little.
        - target: Όχι, να φωνάξω κάποιον.
          meaning: No, let me call someone.
    little-greek:
      target: Ξέρω μόνο λίγα ελληνικά.
      english: I only know a little Greek.
      responses:
        - target: Μια χαρά τα λέτε!
          meaning: You’re doing fine!
        - target: Θα συνεννοηθούμε.
          meaning: We’ll understand each other.
    not-understand:
      target: Δεν καταλαβαίνω.
      english: I don’t understand.
      responses:
        - target: Θα το πω πιο απλά.
          meaning: I’ll put it more simply.
        - target: Ελάτε να σας δείξω.
          meaning: Come, I’ll show you.
    slower:
      target: Πιο αργά, παρακαλώ.
      english: Slower, please.
      responses:
        - target: Συγγνώμη, μιλάω γρήγορα.
          meaning: Sorry, I speak fast.
        - target: Εντάξει, πάμε από την αρχή.
          meaning: All right, let’s start again.
    repeat:
      target: Μπορείτε να το ξαναπείτε;
      english: Could you say that again?
      responses:
        - target: Φυσικά.
          meaning: Of course.
        - target: Όλο ή μόνο το τέλος;
          meaning: All of it or just the end?
    write:
      target: Μου το γράφετε, παρακαλώ;
      english: Please write it down.
      responses:
        - target: Ναι, έχετε στυλό;
          meaning: Yes, do you have a pen?
        - target: Να το γράψω στο κινητό σας;
          meaning: Shall I type it on your phone?
    meaning:
      target: Τι σημαίνει αυτό;
      english: What does this mean?
      responses:
        - target: Ότι απαγορεύεται.
          meaning: That it’s forbidden.
        - target: Δεν ξέρω πώς λέγεται στα αγγλικά.
          meaning: I don’t know how to say it in English.
    hearing:
      target: Δεν ακούω καλά.
      english: I’m hard of hearing.
      responses:
        - target: Θα μιλάω πιο δυνατά.
          meaning: I’ll speak louder.
        - target: Να σας το γράψω;
          meaning: Shall I write it down?
  Getting by:
    toilets:
      target: Πού είναι οι τουαλέτες;
      english: Where are the toilets?
      responses:
        - target: Στο βάθος αριστερά.
          meaning: At the back on the left.
        - target: Κάτω, από τη σκάλα.
          meaning: Down the stairs.
    how-much:
      target: Πόσο κάνει;
      english: How much is it?
      responses:
        - target: Πέντε ευρώ.
          meaning: Five euros.
        - target: Τίποτα, είναι δωρεάν.
          meaning: Nothing, it’s free.
    card:
      target: Μπορώ να πληρώσω με κάρτα;
      english: Can I pay by card?
      responses:
        - target: Ναι, ακουμπήστε την εδώ.
          meaning: Yes, tap it here.
        - target: Σήμερα μόνο μετρητά.
          meaning: Cash only today.
    this-one:
      target: Θα ήθελα αυτό.
      english: I’d like this one.
      responses:
        - target: Ένα μόνο;
          meaning: Just one?
        - target: Αυτό τελείωσε.
          meaning: That one’s sold out.
    map:
      target: Μου δείχνετε στον χάρτη πού είμαστε;
      english: Can you show me on the map where we are?
      responses:
        - target: Εδώ ακριβώς.
          meaning: Right here.
        - target: Δεν είμαι από εδώ.
          meaning: I’m not from here.
    directions:
      target: Πώς πάω στην κεντρική πλατεία;
      english: How do I get to the main square?
      responses:
        - target: Όλο ευθεία και μετά δεξιά.
          meaning: Straight on, then right.
        - target: Στο δεύτερο στενό αριστερά.
          meaning: Second side street on the left.
    far:
      target: Είναι μακριά με τα πόδια;
      english: Is it far on foot?
      responses:
        - target: Όχι, δυο βήματα.
          meaning: No, just round the corner.
        - target: Αρκετά, και έχει ανηφόρα.
          meaning: Quite far, and it’s uphill.
    photo:
      target: Μας βγάζετε μια φωτογραφία;
      english: Could you take a photo of us?
      responses:
        - target: Ναι, χαμογελάστε!
          meaning: Yes, smile!
        - target: Πού πατάω;
          meaning: Where do I press?
    help:
      target: Μπορείτε να με βοηθήσετε;
      english: Can you help me?
      responses:
        - target: Ναι, τι χρειάζεστε;
          meaning: Yes, what do you need?
        - target: Ρωτήστε καλύτερα στο περίπτερο.
          meaning: Better ask at the kiosk.
    kiosk:
      target: Ένα νεράκι από το ψυγείο.
      english: A small water from the fridge.
      responses:
        - target: Πάρτε το, πενήντα λεπτά.
          meaning: Help yourself. Fifty cents.
        - target: Τα κρύα είναι πίσω.
          meaning: The cold ones are at the back.
