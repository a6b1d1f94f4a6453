note: >-
  Greeks ask freely about family, work and where you are from, and it is meant warmly. These lines use the polite form; people may quickly
  switch to the familiar one. Accept a small treat if you can, and say “Chrónia pollá” on a birthday, name day or feast.
sections:
  Meeting:
    ask-how-are-you:
      intent: ask_how_are_you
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
        - target: Δόξα τω Θεώ, καλά.
          meaning: Fine, thank God.
    say-fine-thanks:
      intent: say_fine_thanks
      target: Καλά, ευχαριστώ. Εσείς;
      english: Fine, thanks. And you?
      responses:
        - target: Μια χαρά.
          meaning: Very well.
        - target: Ας τα λέμε καλά.
          meaning: Can’t complain.
    introduce-self:
      intent: introduce_self
      target: Με λένε {first_name}.
      english: My name is {first_name}.
      slots: {first_name: first_name}
      responses:
        - target: Χαίρω πολύ.
          meaning: Pleased to meet you.
        - target: Εμένα Ελένη.
          meaning: Mine is Eleni.
    ask-name:
      intent: ask_name
      target: Πώς σας λένε;
      english: What’s your name?
      responses:
        - target: Νίκο. Εσάς;
          meaning: Nikos. And yours?
          answers:
            - target: Με λένε {first_name}.
              english: My name is {first_name}.
              slots: {first_name: first_name}
            - target: Θα σας το γράψω.
              english: I’ll write it down for you.
        - target: Κατερίνα.
          meaning: Katerina.
    say-pleased-to-meet:
      intent: say_pleased_to_meet
      target: Χάρηκα πολύ.
      english: Nice to meet you.
      responses:
        - target: Κι εγώ.
          meaning: You too.
        - target: Καλώς ήρθατε στα μέρη μας.
          meaning: Welcome to our part of the world.
    state-origin:
      intent: state_origin
      target: Είμαι {from_country}.
      english: I’m {from_country}.
      slots: {from_country: from_country}
      responses:
        - target: Έχω συγγενείς εκεί!
          meaning: I have relatives there!
        - target: Πόσο θα μείνετε;
          meaning: How long are you staying?
          answers:
            - target: Για {duration}.
              english: For {duration}.
              slots: {duration: duration}
            - target: Φεύγω {day}.
              english: I leave {day}.
              slots: {day: day}
    ask-origin:
      intent: ask_origin
      target: Από πού είστε;
      english: Where are you from?
      responses:
        - target: Από εδώ, γέννημα θρέμμα.
          meaning: From here, born and bred.
        - target: Από την Αθήνα, δουλεύω εδώ το καλοκαίρι.
          meaning: From Athens. I work here in the summer.
    ask-join:
      intent: ask_join
      target: Μπορώ να έρθω στην παρέα σας;
      english: May I join you?
      responses:
        - target: Φυσικά, ελάτε!
          meaning: Of course, come on!
        - target: Συγγνώμη, περιμένουμε κάποιον.
          meaning: Sorry, we’re waiting for someone.
    state-meeting-appointment:
      intent: state_meeting_appointment
      target: Έχω ραντεβού με αυτό το άτομο.
      english: I have an appointment with this person.
      responses:
        - target: Καθίστε, θα ενημερώσω.
          meaning: Have a seat; I’ll let them know.
        - target: Δεν είναι εδώ αυτή τη στιγμή.
          meaning: They aren’t here at the moment.
  About you:
    state-age:
      intent: state_age
      target: Είμαι {age}.
      english: I’m {age} years old.
      slots: {age: age}
      responses:
        - target: Δεν σας φαίνεται!
          meaning: You don’t look it!
        - target: Να τα εκατοστίσετε!
          meaning: May you live to a hundred!
    introduce-partner:
      intent: introduce_partner
      target: Από εδώ το ταίρι μου.
      english: This is my partner.
      responses:
        - target: Χαίρω πολύ.
          meaning: Pleased to meet you.
        - target: Καλώς ήρθατε και οι δύο.
          meaning: Welcome, both of you.
    state-with-family:
      intent: state_with_family
      target: Είμαι εδώ με την οικογένειά μου.
      english: I’m here with my family.
      responses:
        - target: Να τη χαίρεστε!
          meaning: May they bring you joy!
        - target: Έχετε παιδιά;
          meaning: Do you have children?
          answers:
            - target: Ναι, {child_count}.
              english: Yes, {child_count}.
              slots: {child_count: child_count}
            - target: Όχι.
              english: No.
    travelling-alone:
      speakerRole: staff
      target: Ταξιδεύετε με παρέα;
      english: Are you travelling with anyone?
      responses:
        - target: Ναι, με φίλους.
          meaning: Yes, with friends.
        - target: Όχι, ταξιδεύω μόνος μου.
          feminineForm: Όχι, ταξιδεύω μόνη μου.
          meaning: No, I’m travelling alone.
    ask-occupation:
      intent: ask_occupation
      target: Τι δουλειά κάνετε;
      english: What do you do for a living?
      responses:
        - target: Δουλεύω στον τουρισμό. Εσείς;
          meaning: I work in tourism. And you?
          answers:
            - target: Δουλεύω σε γραφείο.
              english: I work in an office.
            - target: Σπουδάζω.
              english: I’m a student.
            - target: Έχω βγει στη σύνταξη.
              english: I’m retired.
        - target: Είμαι στη σύνταξη.
          meaning: I’m retired.
    learned-greek:
      speakerRole: staff
      target: Πού μάθατε ελληνικά;
      english: Where did you learn Greek?
      responses:
        - target: Μαθαίνω μόνος μου.
          feminineForm: Μαθαίνω μόνη μου.
          meaning: I’m teaching myself.
        - target: Τα διαβάζω από το κινητό!
          meaning: I’m reading it off my phone!
  The trip:
    state-first-visit:
      intent: state_first_visit
      target: Είναι η πρώτη μου φορά εδώ.
      english: It’s my first time here.
      responses:
        - target: Πώς σας φαίνεται;
          meaning: How do you like it?
          answers:
            - target: Υπέροχα!
              english: It’s wonderful!
            - target: Μόλις έφτασα.
              english: I’ve only just arrived.
        - target: Δεν θα είναι η τελευταία!
          meaning: It won’t be the last!
    praise-place:
      intent: praise_place
      target: Μου αρέσει πολύ εδώ.
      english: I love it here.
      responses:
        - target: Χαίρομαι που το ακούω.
          meaning: I’m glad to hear it.
        - target: Να έρθετε και την άνοιξη.
          meaning: You should come in spring too.
    remark-weather:
      intent: remark_weather
      target: Τι ωραίος καιρός!
      english: What lovely weather!
      responses:
        - target: Χαρά Θεού!
          meaning: Glorious!
        - target: Το μεσημέρι θα κάνει ζέστη.
          meaning: It’ll be hot at midday.
  Invitations and wishes:
    treat-you:
      speakerRole: staff
      target: Να σας κεράσω κάτι;
      english: Can I treat you to something?
      responses:
        - target: Ευχαριστώ, έναν καφέ.
          meaning: Thank you, a coffee.
        - target: Ευχαριστώ, μια άλλη φορά.
          meaning: Thanks, another time.
    accept-invitation:
      intent: accept_invitation
      target: Με μεγάλη μου χαρά!
      english: I’d love to!
      responses:
        - target: Τέλεια, σας περιμένουμε.
          meaning: Great, we’ll expect you.
        - target: Πάμε, λοιπόν!
          meaning: Let’s go, then!
    decline-interest:
      intent: decline_interest
      target: Δεν ενδιαφέρομαι, ευχαριστώ.
      english: I’m not interested, thank you.
      responses:
        - target: Κανένα πρόβλημα.
          meaning: No problem.
        - target: Συγγνώμη για την ενόχληση.
          meaning: Sorry to bother you.
    suggest-meeting:
      intent: suggest_meeting
      target: Να βρεθούμε {day} {at_time};
      english: Shall we meet {day} {at_time}?
      slots: {day: day, at_time: at_time=19:00}
      responses:
        - target: Ναι, πού;
          meaning: Yes, where?
          answers:
            - target: Εδώ.
              english: Here.
            - target: Κοντά {place}.
              english: Near {place}.
              slots: {place: place=main_square}
        - target: Δεν μπορώ τότε, δυστυχώς.
          meaning: I can’t make it then, I’m afraid.
    ask-keep-in-touch:
      intent: ask_keep_in_touch
      target: Να κρατήσουμε επαφή;
      english: Shall we keep in touch?
      responses:
        - target: Ναι, γράψτε τον αριθμό μου.
          meaning: Yes, take my number.
        - target: Θα τα πούμε όταν ξανάρθετε.
          meaning: We’ll catch up when you come back.
    say-happy-birthday:
      intent: say_happy_birthday
      target: Χρόνια πολλά για τα γενέθλιά σας!
      english: Happy birthday!
      responses:
        - target: Ευχαριστώ πολύ!
          meaning: Thank you very much!
        - target: Να είστε καλά, πάρτε ένα γλυκό.
          meaning: That’s kind. Have a sweet.
    wish-good-day:
      intent: wish_good_day
      target: Καλή σας μέρα!
      english: Have a nice day!
      responses:
        - target: Επίσης!
          meaning: You too!
        - target: Στο καλό!
          meaning: Go well!
    offer-to-pay:
      intent: offer_to_pay
      target: Κερνάω εγώ.
      english: It’s on me.
      responses:
        - target: Αποκλείεται, εγώ κερνάω!
          meaning: No way, it’s on me!
        - target: Ευχαριστώ, την άλλη φορά εγώ.
          meaning: Thanks, my turn next time.
    ask-reschedule:
      intent: ask_reschedule
      target: Μπορούμε να βρεθούμε κάποια άλλη ώρα;
      english: Could we meet at another time?
      responses:
        - target: Ναι, πότε σας βολεύει;
          meaning: Yes, when suits you?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: day}
            - target: '{at_time}.'
              english: '{at_time}.'
              slots: {at_time: at_time=10:00}
        - target: Δυστυχώς δεν μπορώ άλλη ώρα.
          meaning: I’m afraid I can’t make another time.
