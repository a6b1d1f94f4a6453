note: >-
  Prices are said as euros “and” cents, so “tría ke íkosi” is three euros twenty. “Leptá” means
  both cents and minutes. Midday, “mesiméri”, lasts until about four, and the afternoon until
  about eight; if in doubt, ask for the figure in writing.
sections:
  Numbers:
    one-to-five:
      target: Ένα, δύο, τρία, τέσσερα, πέντε.
      english: One, two, three, four, five.
      responses:
        - target: Πέντε, λοιπόν;
          meaning: Five, then?
        - target: Σωστά!
          meaning: Correct!
    six-to-ten:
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
        - target: Τρία, παρακαλώ.
          meaning: Three, please.
    kilo:
      target: Ενάμισι κιλό, παρακαλώ.
      english: A kilo and a half, please.
      responses:
        - target: Σε μία σακούλα;
          meaning: In one bag?
        - target: Έμεινε μόνο ένα κιλό.
          meaning: There’s only a kilo left.
    figures:
      target: Μου δείχνετε το ποσό με αριθμούς;
      english: Could you show me the amount in figures?
      responses:
        - target: Να το, στην οθόνη.
          meaning: There it is, on the screen.
        - target: Σας το γράφω.
          meaning: I’ll write it for you.
    fifteen-fifty:
      target: Είπατε δεκαπέντε ή πενήντα;
      english: Did you say fifteen or fifty?
      responses:
        - target: Δεκαπέντε. Ένα, πέντε.
          meaning: Fifteen. One, five.
        - target: Πενήντα. Πέντε, μηδέν.
          meaning: Fifty. Five, zero.
    floor:
      target: Σε ποιον όροφο;
      english: On which floor?
      responses:
        - target: Στον πρώτο.
          meaning: The first.
        - target: Στον τέταρτο.
          meaning: The fourth.
    distance:
      target: Πόσα χιλιόμετρα είναι;
      english: How many kilometres is it?
      responses:
        - target: Καμιά δεκαριά.
          meaning: About ten.
        - target: Ούτε ένα.
          meaning: Not even one.
  Time:
    time:
      target: Τι ώρα είναι;
      english: What time is it?
      responses:
        - target: Τρεις και τέταρτο.
          meaning: Quarter past three.
        - target: Δύο παρά είκοσι.
          meaning: Twenty to two.
    open:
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
        - target: Κατά τις δέκα.
          meaning: Around ten.
        - target: Όσο πιο νωρίς γίνεται.
          meaning: As early as possible.
    late:
      target: Θα αργήσω ένα τέταρτο.
      english: I’ll be a quarter of an hour late.
      responses:
        - target: Με την ησυχία σας.
          meaning: Take your time.
        - target: Δεν μπορώ να περιμένω περισσότερο.
          meaning: I can’t wait any longer than that.
    earlier:
      target: Γίνεται μία ώρα νωρίτερα;
      english: Is an hour earlier possible?
      responses:
        - target: Γίνεται.
          meaning: It is.
        - target: Όχι, μόνο αργότερα.
          meaning: No, only later.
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
        - target: Σε δύο εβδομάδες.
          meaning: In two weeks.
    easter:
      target: Πότε πέφτει φέτος το Πάσχα σας;
      english: When is your Easter this year?
      responses:
        - target: Μέσα στον Απρίλιο.
          meaning: In April.
        - target: Αρχές Μαΐου.
          meaning: Early May.
