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
    hi-informal:
      target: Γεια σου!
      english: Hi! or Bye! (informal)
      responses:
        - target: Γεια σου, τι κάνεις;
          meaning: Hi, how are you?
          answers:
            - target: Καλά, εσύ;
              english: Fine, and you?
            - target: Έτσι κι έτσι.
              english: So-so.
        - target: Γεια χαρά!
          meaning: Cheerio!
    see-you:
      target: Τα λέμε!
      english: See you!
      responses:
        - target: Τα λέμε, γεια!
          meaning: See you, bye!
        - target: Στο καλό!
          meaning: Take care!
    reply-to-welcome:
      target: Καλώς σας βρήκαμε!
      english: Glad to be here! (the reply to “welcome”)
      responses:
        - target: Περάστε, καθίστε.
          meaning: Come in, have a seat.
        - target: Σαν στο σπίτι σας.
          meaning: Make yourselves at home.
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
    ask-speak-louder:
      intent: ask_speak_louder
      target: Μπορείτε να μιλάτε πιο δυνατά, παρακαλώ;
      english: Could you speak louder, please?
      responses:
        - target: Βεβαίως. Με ακούτε τώρα;
          meaning: Certainly. Can you hear me now?
          answers:
            - target: Ναι, τώρα σας ακούω.
              english: Yes, I can hear you now.
            - target: Όχι, γράψτε το, παρακαλώ.
              english: No, please write it down.
        - target: Πάμε κάπου πιο ήσυχα.
          meaning: Let’s go somewhere quieter.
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
  Asking:
    ask-item-available:
      intent: ask_item_available
      target: Μήπως έχετε αυτό;
      english: Do you have this?
      responses:
        - target: Ναι, σας το φέρνω.
          meaning: Yes, I’ll fetch it for you.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
    ask-permission:
      intent: ask_permission
      target: Επιτρέπεται;
      english: May I?
      responses:
        - target: Ναι, ελεύθερα.
          meaning: Yes, feel free.
        - target: Δυστυχώς όχι.
          meaning: Unfortunately not.
    ask-booking-needed:
      intent: ask_booking_needed
      target: Χρειάζεται κράτηση;
      english: Do I need to book?
      responses:
        - target: Όχι, ελάτε κατευθείαν.
          meaning: No, just come along.
        - target: Ναι, κλείστε από πριν.
          meaning: Yes, book ahead.
    ask-wait-here:
      intent: ask_wait_here
      target: Μπορώ να περιμένω εδώ;
      english: Can I wait here?
      responses:
        - target: Βεβαίως, καθίστε.
          meaning: Certainly, have a seat.
        - target: Περιμένετε έξω, παρακαλώ.
          meaning: Please wait outside.
    ask-toilet-key:
      intent: ask_toilet_key
      target: Χρειάζεται κλειδί ή κωδικός για την τουαλέτα;
      english: Do I need a key or a code for the toilet?
      responses:
        - target: Όχι, είναι ανοιχτά.
          meaning: No, it’s open.
        - target: Ο κωδικός είναι στην απόδειξη.
          meaning: The code is on the receipt.
        - target: Ορίστε το κλειδί.
          meaning: Here’s the key.
  Favours:
    ask-show-how:
      intent: ask_show_how
      target: Μου δείχνετε πώς γίνεται;
      english: Could you show me how to do it?
      responses:
        - target: Ναι, κοιτάξτε, έτσι.
          meaning: Yes, look, like this.
        - target: Ούτε εγώ ξέρω.
          meaning: I don’t know either.
    ask-call-for-me:
      intent: ask_call_for_me
      target: Μπορείτε να τους πάρετε εσείς τηλέφωνο για μένα;
      english: Could you phone them for me?
      responses:
        - target: Ναι, έχετε τον αριθμό;
          meaning: Yes, do you have the number?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Πήρα, αλλά δεν απαντούν.
          meaning: I’ve called, but they aren’t answering.
    ask-type-in-phone:
      intent: ask_type_in_phone
      target: Μπορείτε να το γράψετε στο κινητό μου;
      english: Could you type it into my phone?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Καλύτερα να το γράψω σε χαρτί.
          meaning: I’d better write it on paper.
    ask-help-carrying:
      intent: ask_help_carrying
      target: Με βοηθάτε να το κουβαλήσω;
      english: Could you help me carry this?
      responses:
        - target: Ναι, αφήστε το σε μένα.
          meaning: Yes, leave it to me.
        - target: Συγγνώμη, δεν μπορώ να σηκώσω βάρος.
          meaning: Sorry, I can’t lift anything heavy.
  Explaining:
    state-waiting-for-someone:
      intent: state_waiting_for_someone
      target: Περιμένω κάποιον.
      english: I’m waiting for someone.
      responses:
        - target: Κανένα πρόβλημα.
          meaning: No problem.
        - target: Μπορείτε να περιμένετε εκεί.
          meaning: You can wait over there.
    state-returning-shortly:
      intent: state_returning_shortly
      target: Επιστρέφω αμέσως.
      english: I’ll be right back.
      responses:
        - target: Εντάξει, σας περιμένω.
          meaning: All right, I’ll wait for you.
        - target: Μην αργήσετε, παρακαλώ.
          meaning: Please don’t be long.
    state-in-hurry:
      intent: state_in_hurry
      target: Βιάζομαι.
      english: I’m in a hurry.
      responses:
        - target: Θα κάνω όσο πιο γρήγορα μπορώ.
          meaning: I’ll be as quick as I can.
        - target: Δυστυχώς θα πάρει λίγη ώρα.
          meaning: I’m afraid it’ll take a while.
    ask-more-time:
      intent: ask_more_time
      target: Χρειάζομαι λίγο χρόνο ακόμα.
      english: I need a little more time.
      responses:
        - target: Με την ησυχία σας.
          meaning: Take your time.
        - target: Δυστυχώς δεν έχουμε πολύ χρόνο.
          meaning: I’m afraid we don’t have much time.
    apologise-for-rule-breach:
      intent: apologise_for_rule_breach
      target: Συγγνώμη, δεν το ήξερα.
      english: Sorry, I didn’t know.
      responses:
        - target: Δεν πειράζει.
          meaning: Never mind.
        - target: Να προσέχετε την επόμενη φορά.
          meaning: Be careful next time.
    need-to-sit-down:
      intent: need_to_sit_down
      target: Πρέπει να καθίσω.
      english: I need to sit down.
      responses:
        - target: Καθίστε εδώ.
          meaning: Sit here.
        - target: Είστε καλά;
          meaning: Are you all right?
          answers:
            - target: Ναι, θέλω μόνο να ξεκουραστώ.
              english: Yes, I just want to rest.
            - target: Όχι, δεν νιώθω καλά.
              english: No, I don’t feel well.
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
    ask-pay-later:
      intent: ask_pay_later
      target: Δεν έχω χρήματα πάνω μου. Μπορώ να πληρώσω αργότερα;
      english: I have no money on me. Can I pay later?
      responses:
        - target: Εντάξει, τα φέρνετε μετά.
          meaning: All right, bring it later.
        - target: Δυστυχώς δεν γίνεται.
          meaning: I’m afraid that isn’t possible.
    ask-disabled-discount:
      intent: ask_disabled_discount
      target: Υπάρχει έκπτωση για άτομα με αναπηρία;
      english: Is there a discount for disabled people?
      responses:
        - target: Ναι. Έχετε κάρτα αναπηρίας;
          meaning: Yes. Do you have a disability card?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
        - target: Δυστυχώς όχι.
          meaning: Unfortunately not.
    ask-pay-other-currency:
      intent: ask_pay_other_currency
      target: Μπορώ να πληρώσω σε άλλο νόμισμα;
      english: Can I pay in another currency?
      responses:
        - target: Δυστυχώς δεχόμαστε μόνο ευρώ.
          meaning: I’m afraid we only take euros.
        - target: Όχι, αλλά μπορείτε να πληρώσετε με κάρτα.
          meaning: No, but you can pay by card.
  Problems:
    report-not-working:
      intent: report_not_working
      target: Αυτό δεν δουλεύει.
      english: This isn’t working.
      responses:
        - target: Μισό λεπτό να κοιτάξω.
          meaning: Just a moment while I look.
        - target: Ναι, είναι χαλασμένο.
          meaning: Yes, it’s out of order.
    claim-belonging:
      intent: claim_belonging
      target: Συγγνώμη, αυτό είναι δικό μου.
      english: Excuse me, that’s mine.
      responses:
        - target: Συγγνώμη, έκανα λάθος.
          meaning: Sorry, my mistake.
        - target: Όχι, δικό μου είναι.
          meaning: No, it’s mine.
    report-accidental-damage:
      intent: report_accidental_damage
      target: Συγγνώμη, το έσπασα κατά λάθος.
      english: I’m sorry, I broke this by accident.
      responses:
        - target: Δεν πειράζει, συμβαίνουν αυτά.
          meaning: Never mind, these things happen.
        - target: Δυστυχώς πρέπει να το πληρώσετε.
          meaning: I’m afraid you have to pay for it.
    refuse-photograph:
      intent: refuse_photograph
      target: Μη με φωτογραφίζετε, παρακαλώ.
      english: Please don’t photograph me.
      responses:
        - target: Εντάξει, συγγνώμη.
          meaning: All right, sorry.
        - target: Τη σβήνω αμέσως.
          meaning: I’ll delete it right away.
    ask-manager:
      intent: ask_manager
      target: Μπορώ να μιλήσω με τον υπεύθυνο;
      english: Could I speak to the manager?
      responses:
        - target: Μισό λεπτό να τον φωνάξω.
          meaning: Just a moment while I call him.
        - target: Δεν είναι εδώ αυτή τη στιγμή.
          meaning: The manager isn’t here at the moment.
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
    state-stairs-limitation:
      intent: state_stairs_limitation
      target: Δεν μπορώ να ανεβοκατεβαίνω σκάλες.
      english: I can’t manage stairs.
      responses:
        - target: Το ασανσέρ είναι από εδώ.
          meaning: The lift is this way.
        - target: Δυστυχώς έχει μόνο σκάλες.
          meaning: I’m afraid there are only stairs.
    decline-assistance:
      intent: decline_assistance
      target: Τα καταφέρνω, ευχαριστώ.
      english: I can manage, thank you.
      responses:
        - target: Όπως θέλετε.
          meaning: As you wish.
        - target: Αν χρειαστείτε κάτι, πείτε μου.
          meaning: Tell me if you need anything.
    ask-speak-to-me:
      intent: ask_speak_to_me
      target: Μιλήστε απευθείας σε μένα, παρακαλώ.
      english: Please speak to me directly.
      responses:
        - target: Έχετε δίκιο, συγγνώμη.
          meaning: You’re right, sorry.
        - target: Βεβαίως, σας ακούω.
          meaning: Certainly, I’m listening.
  Good wishes:
    enjoy-your-meal:
      target: Καλή όρεξη!
      english: Enjoy your meal!
      responses:
        - target: Ευχαριστώ, επίσης!
          meaning: Thank you, you too!
        - target: Να είστε καλά!
          meaning: That’s kind of you!
    get-well-soon:
      target: Περαστικά!
      english: Get well soon!
      responses:
        - target: Ευχαριστώ πολύ.
          meaning: Thank you very much.
        - target: Είμαι ήδη καλύτερα.
          meaning: I’m better already.
    good-journey:
      target: Καλό ταξίδι!
      english: Have a good journey!
      responses:
        - target: Ευχαριστώ, επίσης!
          meaning: Thank you, you too!
        - target: Να είστε καλά!
          meaning: That’s kind of you!
    happy-new-month:
      target: Καλό μήνα!
      english: Have a good month! (said on the first)
      responses:
        - target: Καλό μήνα και σε εσάς!
          meaning: A good month to you too!
        - target: Επίσης!
          meaning: You too!
