note: >-
  “Yia sas” is a polite hello and goodbye at any hour. “Neh” means yes and “óchi” means no; an upward tilt of the head, often with a click
  of the tongue, also means no. Avoid thrusting an open palm towards anyone, since it is an insult.
sections:
  Greetings:
    hello:
      intent: say_hello
      target: Γεια σας.
      english: Hello.
      responses:
        - target: Γεια σας, καλώς ήρθατε.
          meaning: Hello, welcome.
        - target: Χαίρετε, πείτε μου.
          meaning: Hello, how can I help?
          answers:
            - target: Θέλω να ρωτήσω κάτι.
              english: I’d like to ask something.
            - target: Απλώς κοιτάζω.
              english: I’m just looking.
    morning:
      intent: say_good_morning
      target: Καλημέρα.
      english: Good morning.
      responses:
        - target: Καλημέρα σας!
          meaning: Good morning to you!
        - target: Καλημέρα, τι κάνετε;
          meaning: Good morning, how are you?
          answers:
            - target: Καλά, εσείς;
              english: Fine, and you?
            - target: Μια χαρά, ευχαριστώ.
              english: Very well, thanks.
    evening:
      intent: say_good_evening
      target: Καλησπέρα.
      english: Good evening.
      responses:
        - target: Καλησπέρα, περάστε.
          meaning: Good evening, come in.
        - target: Καλώς τους!
          meaning: Welcome, all of you!
    night:
      intent: say_good_night
      target: Καληνύχτα.
      english: Good night.
      responses:
        - target: Καλό βράδυ.
          meaning: Have a good evening.
        - target: Καλή ξεκούραση.
          meaning: Have a good rest.
    goodbye:
      intent: say_goodbye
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
          answers:
            - target: Καλά κι εγώ.
              english: I’m fine too.
            - target: Έτσι κι έτσι.
              english: So-so.
        - target: Μια χαρά, ευχαριστώ.
          meaning: Very well, thanks.
    name:
      target: Πώς σας λένε;
      english: What’s your name?
      responses:
        - target: Μαρία. Εσάς;
          meaning: Maria. And yours?
          answers:
            - target: Με λένε {first_name}.
              english: My name is {first_name}.
              slots: {first_name: first_name}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
        - target: Γιώργο, χάρηκα.
          meaning: Giorgos. Pleased to meet you.
    from:
      speakerRole: staff
      target: Από πού είστε;
      english: Where are you from?
      responses:
        - target: '{from_country}.'
          meaning: '{from_country}.'
          slots: {from_country: from_country=england}
        - target: Από τη Σκωτία.
          meaning: From Scotland.
        - target: Από την Ουαλία.
          meaning: From Wales.
  Courtesy:
    thanks:
      intent: say_thank_you
      target: Ευχαριστώ πολύ.
      english: Thank you very much.
      responses:
        - target: Παρακαλώ.
          meaning: You’re welcome.
        - target: Τίποτα, να είστε καλά.
          meaning: Not at all. Keep well.
    yes-please:
      intent: say_yes
      target: Ναι, παρακαλώ.
      english: Yes, please.
      responses:
        - target: Ορίστε.
          meaning: Here you are.
        - target: Αμέσως.
          meaning: Right away.
    no-thanks:
      intent: say_no
      target: Όχι, ευχαριστώ.
      english: No, thank you.
      responses:
        - target: Όπως θέλετε.
          meaning: As you wish.
        - target: Σίγουρα;
          meaning: Are you sure?
          answers:
            - target: Σίγουρα, ευχαριστώ.
              english: I’m sure, thanks.
            - target: Εντάξει, γιατί όχι;
              english: All right, why not?
    excuse-me:
      intent: say_excuse_me
      target: Με συγχωρείτε, να ρωτήσω κάτι;
      english: Excuse me, may I ask something?
      responses:
        - target: Βεβαίως, σας ακούω.
          meaning: Certainly, I’m listening.
        - target: Μισό λεπτό και έρχομαι.
          meaning: I’ll be with you in a moment.
    sorry:
      intent: say_sorry
      target: Συγγνώμη, δεν το ήθελα.
      english: Sorry, I didn’t mean to.
      responses:
        - target: Δεν πειράζει.
          meaning: Never mind.
        - target: Δεν έγινε τίποτα.
          meaning: No harm done.
    say-please:
      intent: say_please
      target: Παρακαλώ.
      english: Please.
      responses:
        - target: Αμέσως.
          meaning: Right away.
        - target: Ορίστε.
          meaning: Here you are.
    say-welcome:
      intent: say_welcome
      target: Παρακαλώ, να είστε καλά.
      english: You’re welcome.
      responses:
        - target: Κι εσείς!
          meaning: You too!
        - target: Καλή συνέχεια.
          meaning: Enjoy the rest of your day.
    say-ok:
      intent: say_ok
      target: Εντάξει, κανένα πρόβλημα.
      english: OK, no problem.
      responses:
        - target: Ωραία.
          meaning: Good.
        - target: Ευχαριστώ.
          meaning: Thank you.
    ask-get-past:
      intent: ask_get_past
      target: Συγγνώμη, να περάσω;
      english: Excuse me, may I get past?
      responses:
        - target: Περάστε.
          meaning: Go ahead.
        - target: Μισό λεπτό.
          meaning: Just a moment.
    ask-moment:
      intent: ask_moment
      target: Μισό λεπτό, παρακαλώ.
      english: One moment, please.
      responses:
        - target: Με την ησυχία σας.
          meaning: Take your time.
        - target: Εντάξει.
          meaning: All right.
  Understanding:
    english:
      intent: ask_speak_english
      target: Μιλάτε αγγλικά;
      english: Do you speak English?
      responses:
        - target: Λίγα.
          meaning: A little.
        - target: Όχι, να φωνάξω κάποιον.
          meaning: No, let me call someone.
    little-greek:
      intent: state_limited_language
      target: Ξέρω μόνο λίγα ελληνικά.
      english: I only know a little Greek.
      responses:
        - target: Μια χαρά τα λέτε!
          meaning: You’re doing fine!
        - target: Θα συνεννοηθούμε.
          meaning: We’ll understand each other.
    not-understand:
      intent: say_not_understand
      target: Δεν καταλαβαίνω.
      english: I don’t understand.
      responses:
        - target: Θα το πω πιο απλά.
          meaning: I’ll put it more simply.
        - target: Ελάτε να σας δείξω.
          meaning: Come, I’ll show you.
    slower:
      intent: ask_speak_slowly
      target: Πιο αργά, παρακαλώ.
      english: Slower, please.
      responses:
        - target: Συγγνώμη, μιλάω γρήγορα.
          meaning: Sorry, I speak fast.
        - target: Εντάξει, πάμε από την αρχή.
          meaning: All right, let’s start again.
    repeat:
      intent: ask_repeat
      target: Μπορείτε να το ξαναπείτε;
      english: Could you say that again?
      responses:
        - target: Φυσικά.
          meaning: Of course.
        - target: Όλο ή μόνο το τέλος;
          meaning: All of it or just the end?
          answers:
            - target: Όλο, παρακαλώ.
              english: All of it, please.
            - target: Μόνο το τέλος.
              english: Just the end.
    write:
      intent: ask_write_down
      target: Μου το γράφετε, παρακαλώ;
      english: Please write it down.
      responses:
        - target: Ναι, έχετε στυλό;
          meaning: Yes, do you have a pen?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Να το γράψω στο κινητό σας;
          meaning: Shall I type it on your phone?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Καλύτερα σε χαρτί.
              english: Better on paper.
    meaning:
      intent: ask_meaning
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
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    say-not-know:
      intent: say_not_know
      target: Δεν ξέρω.
      english: I don’t know.
      responses:
        - target: Δεν πειράζει.
          meaning: Never mind.
        - target: Θα ρωτήσω κάποιον άλλον.
          meaning: I’ll ask someone else.
  Getting by:
    toilets:
      intent: ask_toilet
      target: Πού είναι οι τουαλέτες;
      english: Where are the toilets?
      responses:
        - target: Στο βάθος αριστερά.
          meaning: At the back on the left.
        - target: Κάτω, από τη σκάλα.
          meaning: Down the stairs.
    this-one:
      target: Θα ήθελα αυτό.
      english: I’d like this one.
      responses:
        - target: Ένα μόνο;
          meaning: Just one?
          answers:
            - target: Ναι, ένα.
              english: Yes, one.
            - target: Θέλω {count}.
              english: I’d like {count}.
              slots: {count: count}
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
          answers:
            - target: Εδώ.
              english: Here.
            - target: Στο άσπρο κουμπί.
              english: On the white button.
    help:
      intent: ask_help
      target: Μπορείτε να με βοηθήσετε;
      english: Can you help me?
      responses:
        - target: Ναι, τι χρειάζεστε;
          meaning: Yes, what do you need?
          answers:
            - target: Ψάχνω αυτό εδώ.
              english: I’m looking for this.
            - target: Έχω χαθεί.
              english: I’m lost.
        - target: Ρωτήστε καλύτερα στο περίπτερο.
          meaning: Better ask at the kiosk.
    kiosk:
      answerInput: price
      target: Ένα νεράκι από το ψυγείο.
      english: A small water from the fridge.
      responses:
        - target: Πάρτε το, πενήντα λεπτά.
          meaning: Help yourself. Fifty cents.
        - target: Τα κρύα είναι πίσω.
          meaning: The cold ones are at the back.
  Paying:
    how-much:
      intent: ask_price
      target: Πόσο κάνει;
      english: How much is it?
      responses:
        - target: Πέντε ευρώ.
          meaning: Five euros.
        - target: Τίποτα, είναι δωρεάν.
          meaning: Nothing, it’s free.
    card:
      intent: ask_pay_by_card
      target: Μπορώ να πληρώσω με κάρτα;
      english: Can I pay by card?
      responses:
        - target: Ναι, ακουμπήστε την εδώ.
          meaning: Yes, tap it here.
        - target: Σήμερα μόνο μετρητά.
          meaning: Cash only today.
    ask-pay-cash:
      intent: ask_pay_cash
      target: Μπορώ να πληρώσω με μετρητά;
      english: Can I pay in cash?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Όχι, μόνο με κάρτα.
          meaning: No, card only.
    ask-receipt:
      intent: ask_receipt
      target: Μια απόδειξη, παρακαλώ.
      english: A receipt, please.
      responses:
        - target: Ορίστε.
          meaning: Here you are.
        - target: Είναι στη σακούλα.
          meaning: It’s in the bag.
  Access and babies:
    state-wheelchair-user:
      intent: state_wheelchair_user
      target: Χρησιμοποιώ αναπηρικό αμαξίδιο.
      english: I use a wheelchair.
      responses:
        - target: Ελάτε από εδώ, δεν έχει σκαλιά.
          meaning: Come this way. There are no steps.
        - target: Χρειάζεστε βοήθεια;
          meaning: Do you need help?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    ask-ramp:
      intent: ask_ramp
      target: Υπάρχει ράμπα ή είσοδος χωρίς σκαλιά;
      english: Is there a ramp or a step-free entrance?
      responses:
        - target: Ναι, από το πλάι.
          meaning: Yes, round the side.
        - target: Δυστυχώς έχει μόνο σκαλιά.
          meaning: I’m afraid there are only steps.
    ask-accessible-toilet:
      intent: ask_accessible_toilet
      target: Υπάρχει τουαλέτα για άτομα με αναπηρία;
      english: Is there an accessible toilet?
      responses:
        - target: Ναι, στο ισόγειο.
          meaning: Yes, on the ground floor.
        - target: Δυστυχώς όχι.
          meaning: Unfortunately not.
    state-hard-of-hearing:
      intent: state_hard_of_hearing
      target: Έχω πρόβλημα ακοής. Γράψτε το, παρακαλώ.
      english: I have hearing loss. Please write it down.
      responses:
        - target: Θα σας το γράψω.
          meaning: I’ll write it down for you.
        - target: Μισό λεπτό να βρω στυλό.
          meaning: Just a moment while I find a pen.
    state-visual-impairment:
      intent: state_visual_impairment
      target: Δεν βλέπω καλά. Μου το διαβάζετε;
      english: I can’t see well. Could you read this to me?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Θα φωνάξω κάποιον που ξέρει αγγλικά.
          meaning: I’ll call someone who knows English.
    state-assistance-dog:
      intent: state_assistance_dog
      target: Αυτός είναι ο σκύλος βοήθειας που με συνοδεύει.
      english: This is my assistance dog.
      responses:
        - target: Περάστε και οι δύο.
          meaning: Come in, both of you.
        - target: Έχετε τα χαρτιά του;
          meaning: Do you have its papers?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
    ask-baby-changing:
      intent: ask_baby_changing
      target: Πού μπορώ να αλλάξω το μωρό;
      english: Where can I change my baby?
      responses:
        - target: Έχει αλλαξιέρα στην τουαλέτα.
          meaning: There’s a changing table in the toilet.
        - target: Δυστυχώς δεν έχουμε χώρο.
          meaning: I’m afraid we don’t have anywhere.
    ask-breastfeeding-place:
      intent: ask_breastfeeding_place
      target: Υπάρχει κάποιος χώρος για να θηλάσω;
      english: Is there somewhere I can breastfeed?
      responses:
        - target: Όπου θέλετε.
          meaning: Wherever you like.
        - target: Εκεί πίσω έχει ησυχία.
          meaning: It’s quiet back there.
