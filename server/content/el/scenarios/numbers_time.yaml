note: >-
  Prices are said as euros “and” cents, so “tría ke íkosi” is three euros twenty. “Leptá” means both cents and minutes. Midday, “mesiméri”,
  lasts until about four, and the afternoon until about eight; if in doubt, ask for the figure in writing.
sections:
  Numbers:
    one-to-five:
      intent: count_one_to_five
      target: Ένα, δύο, τρία, τέσσερα, πέντε.
      english: One, two, three, four, five.
      responses:
        - target: Πέντε, λοιπόν;
          meaning: Five, then?
          answers:
            - target: Ναι, πέντε.
              english: Yes, five.
            - target: Όχι, {count}.
              english: No, {count}.
              slots: {count: count}
        - target: Σωστά!
          meaning: Correct!
    six-to-ten:
      intent: count_six_to_ten
      target: Έξι, εφτά, οχτώ, εννιά, δέκα.
      english: Six, seven, eight, nine, ten.
      responses:
        - target: Δέκα συνολικά.
          meaning: Ten in total.
        - target: Λείπει ένα.
          meaning: There’s one missing.
    teens:
      target: Έντεκα, δώδεκα, δεκατρία, δεκατέσσερα, δεκαπέντε.
      english: Eleven, twelve, thirteen, fourteen, fifteen.
      responses:
        - target: Δεκαπέντε, εντάξει.
          meaning: Fifteen, all right.
        - target: Εγώ μέτρησα δεκαέξι.
          meaning: I counted sixteen.
    tens:
      target: Είκοσι, τριάντα, σαράντα, πενήντα.
      english: Twenty, thirty, forty, fifty.
      responses:
        - target: Πενήντα ακριβώς.
          meaning: Exactly fifty.
        - target: Θέλω άλλα δέκα.
          meaning: I need ten more.
    high-tens:
      target: Εξήντα, εβδομήντα, ογδόντα, ενενήντα, εκατό.
      english: Sixty, seventy, eighty, ninety, a hundred.
      responses:
        - target: Εκατό, ευχαριστώ.
          meaning: A hundred, thank you.
        - target: Μου δώσατε παραπάνω.
          meaning: You’ve given me too much.
    hundreds:
      answerInput: number
      target: Διακόσια, πεντακόσια ή χίλια;
      english: Two hundred, five hundred or a thousand?
      responses:
        - target: Διακόσια.
          meaning: Two hundred.
        - target: Κάπου πεντακόσια μέτρα.
          meaning: About five hundred metres.
    how-many:
      speakerRole: staff
      target: Πόσα θέλετε;
      english: How many do you want?
      responses:
        - target: Μόνο ένα.
          meaning: Just one.
        - target: '{count}, παρακαλώ.'
          meaning: '{count}, please.'
          slots: {count: count}
    kilo:
      target: Ενάμισι κιλό, παρακαλώ.
      english: A kilo and a half, please.
      responses:
        - target: Σε μία σακούλα;
          meaning: In one bag?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Σε δύο, παρακαλώ.
              english: In two, please.
        - target: Έμεινε μόνο ένα κιλό.
          meaning: There’s only a kilo left.
    floor:
      intent: ask_floor
      target: Σε ποιον όροφο;
      english: On which floor?
      responses:
        - target: Στον πρώτο.
          meaning: The first.
        - target: Στον τέταρτο.
          meaning: The fourth.
    distance:
      answerInput: number
      target: Πόσα χιλιόμετρα είναι;
      english: How many kilometres is it?
      responses:
        - target: Καμιά δεκαριά.
          meaning: About ten.
        - target: Ούτε ένα.
          meaning: Not even one.
  Prices:
    ask-total:
      intent: ask_total
      target: Πόσο είναι το σύνολο;
      english: How much is it altogether?
      responses:
        - target: Δώδεκα και πενήντα.
          meaning: Twelve euros fifty.
        - target: Μισό λεπτό να τα υπολογίσω.
          meaning: Just a moment while I add it up.
    confirm-price:
      intent: confirm_price
      target: Δηλαδή {euros};
      english: So that’s {euros}?
      slots: {euros: euros}
      responses:
        - target: Ναι, ακριβώς.
          meaning: Yes, exactly.
        - target: Όχι, θα σας το γράψω.
          meaning: No, I’ll write it down for you.
    ask-per-person:
      intent: ask_per_person
      target: Η τιμή είναι ανά άτομο;
      english: Is that per person?
      responses:
        - target: Ναι, ανά άτομο.
          meaning: Yes, per person.
        - target: Όχι, για όλους.
          meaning: No, for everyone.
    ask-digits-singly:
      intent: ask_digits_singly
      target: Μου λέτε τα ψηφία ένα ένα;
      english: Could you say the digits one at a time?
      responses:
        - target: Δύο, ένα, μηδέν.
          meaning: Two, one, zero.
        - target: Θα σας τα γράψω.
          meaning: I’ll write them down for you.
    figures:
      answerInput: price
      target: Μου δείχνετε το ποσό με αριθμούς;
      english: Could you show me the amount in figures?
      responses:
        - target: Να το, στην οθόνη.
          meaning: There it is, on the screen.
        - target: Σας το γράφω.
          meaning: I’ll write it for you.
    fifteen-fifty:
      answerInput: number
      target: Είπατε δεκαπέντε ή πενήντα;
      english: Did you say fifteen or fifty?
      responses:
        - target: Δεκαπέντε. Ένα, πέντε.
          meaning: Fifteen. One, five.
        - target: Πενήντα. Πέντε, μηδέν.
          meaning: Fifty. Five, zero.
    ask-price-includes:
      intent: ask_price_includes
      target: Τι περιλαμβάνει η τιμή;
      english: What’s included in the price?
      responses:
        - target: Όλα είναι μέσα στην τιμή.
          meaning: Everything is included.
        - target: Μόνο όσα γράφει εδώ.
          meaning: Only what it says here.
  Time:
    time:
      intent: ask_time
      target: Τι ώρα είναι;
      english: What time is it?
      responses:
        - target: Τρεις και τέταρτο.
          meaning: Quarter past three.
        - target: Δύο παρά είκοσι.
          meaning: Twenty to two.
    open:
      intent: ask_opening_time
      target: Τι ώρα ανοίγει;
      english: What time does it open?
      responses:
        - target: Στις οχτώμισι.
          meaning: At half past eight.
        - target: Στις εννιά ακριβώς.
          meaning: At nine sharp.
    afternoon:
      target: Θα είναι ανοιχτά το απόγευμα;
      english: Will it be open in the late afternoon?
      responses:
        - target: Ναι, πεντέμισι με εννιά.
          meaning: Yes, half past five to nine.
        - target: Όχι, κλείνουμε στις δυόμισι.
          meaning: No, we close at half past two.
    am-pm:
      target: Το πρωί ή το βράδυ;
      english: In the morning or the evening?
      responses:
        - target: Το πρωί.
          meaning: In the morning.
        - target: Το βράδυ.
          meaning: In the evening.
    duration:
      intent: ask_duration
      target: Πόσο διαρκεί;
      english: How long does it last?
      responses:
        - target: Τρία τέταρτα.
          meaning: Three quarters of an hour.
        - target: Μιάμιση ώρα.
          meaning: An hour and a half.
    what-time:
      speakerRole: staff
      target: Τι ώρα σας βολεύει;
      english: What time suits you?
      responses:
        - target: '{at_time} περίπου.'
          meaning: '{at_time} or so.'
          slots: {at_time: at_time=10:00}
        - target: Όσο πιο νωρίς γίνεται.
          meaning: As early as possible.
    late:
      intent: state_running_late
      target: Θα αργήσω {short_duration}.
      english: I’ll be {short_duration} late.
      slots: {short_duration: short_duration=quarter_of_an_hour}
      responses:
        - target: Με την ησυχία σας.
          meaning: Take your time.
        - target: Δεν μπορώ να περιμένω περισσότερο.
          meaning: I can’t wait any longer than that.
    ask-closing-time:
      intent: ask_closing_time
      target: Τι ώρα κλείνετε;
      english: What time do you close?
      responses:
        - target: Στις εννιά το βράδυ.
          meaning: At nine in the evening.
        - target: Σε λίγο κλείνουμε.
          meaning: We’re closing shortly.
    ask-wait-time:
      intent: ask_wait_time
      target: Πόση είναι η αναμονή;
      english: How long is the wait?
      responses:
        - target: Περίπου είκοσι λεπτά.
          meaning: About twenty minutes.
        - target: Δεν έχει αναμονή.
          meaning: There’s no wait.
  Arranging a time:
    earlier:
      target: Γίνεται μία ώρα νωρίτερα;
      english: Is an hour earlier possible?
      responses:
        - target: Γίνεται.
          meaning: It is.
        - target: Όχι, μόνο αργότερα.
          meaning: No, only later.
    ask-earlier-time:
      intent: ask_earlier_time
      target: Υπάρχει κάτι πιο νωρίς;
      english: Is there anything earlier?
      responses:
        - target: Ναι, στις εννιά το πρωί.
          meaning: Yes, at nine in the morning.
        - target: Όχι, αυτό είναι το πρώτο.
          meaning: No, this is the first.
    ask-later-time:
      intent: ask_later_time
      target: Υπάρχει κάτι πιο αργά;
      english: Is there anything later?
      responses:
        - target: Ναι, στις έξι το απόγευμα.
          meaning: Yes, at six in the evening.
        - target: Όχι, αυτό είναι το τελευταίο.
          meaning: No, this is the last.
    ask-return-time:
      intent: ask_return_time
      target: Τι ώρα πρέπει να είμαστε πίσω;
      english: What time do we need to be back?
      responses:
        - target: Το αργότερο στις πέντε.
          meaning: By five at the latest.
        - target: Όποτε θέλετε.
          meaning: Whenever you like.
  Days and dates:
    today:
      target: Σήμερα ή αύριο;
      english: Today or tomorrow?
      responses:
        - target: Σήμερα.
          meaning: Today.
        - target: Μεθαύριο.
          meaning: The day after tomorrow.
    weekdays:
      target: Δευτέρα, Τρίτη ή Τετάρτη;
      english: Monday, Tuesday or Wednesday?
      responses:
        - target: Την Τετάρτη.
          meaning: On Wednesday.
        - target: Καλύτερα την Πέμπτη.
          meaning: Thursday is better.
    weekend:
      target: Παρασκευή, Σάββατο ή Κυριακή;
      english: Friday, Saturday or Sunday?
      responses:
        - target: Το Σάββατο το πρωί.
          meaning: On Saturday morning.
        - target: Την άλλη εβδομάδα.
          meaning: Next week.
    date:
      target: Τι ημερομηνία έχουμε σήμερα;
      english: What’s the date today?
      responses:
        - target: Δώδεκα Ιουνίου.
          meaning: The twelfth of June.
        - target: Πρώτη Σεπτεμβρίου.
          meaning: The first of September.
    holiday:
      target: Είναι αργία αύριο;
      english: Is tomorrow a public holiday?
      responses:
        - target: Ναι, θα είναι όλα κλειστά.
          meaning: Yes, everything will be shut.
        - target: Όχι, είναι κανονική μέρα.
          meaning: No, it’s a normal day.
    leaving:
      speakerRole: staff
      target: Πότε φεύγετε;
      english: When do you leave?
      responses:
        - target: Απόψε.
          meaning: Tonight.
        - target: Σε {duration}.
          meaning: In {duration}.
          slots: {duration: duration=two_weeks}
    easter:
      target: Πότε πέφτει φέτος το Πάσχα σας;
      english: When is your Easter this year?
      responses:
        - target: Μέσα στον Απρίλιο.
          meaning: In April.
        - target: Αρχές Μαΐου.
          meaning: Early May.
    ask-open-on-day:
      intent: ask_open_on_day
      target: Είστε ανοιχτά {day};
      english: Are you open {day}?
      slots: {day: day=sunday}
      responses:
        - target: Ναι, κανονικά.
          meaning: Yes, as usual.
        - target: Όχι, είμαστε κλειστά.
          meaning: No, we’re closed.
