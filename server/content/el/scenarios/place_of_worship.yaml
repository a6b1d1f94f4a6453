note: >-
  Cover shoulders and knees; monasteries often require long trousers for men and a skirt for women, and many close in the afternoon. In an
  Orthodox church never go behind the icon screen, and communion is for Orthodox Christians only. Men cover their heads in a synagogue,
  where you may be asked for ID, and shoes come off in a working mosque.
sections:
  Going in:
    ask-visitors-welcome:
      intent: ask_visitors_welcome
      target: Επιτρέπεται η είσοδος σε επισκέπτες;
      english: May visitors go in?
      responses:
        - target: Βεβαίως, περάστε.
          meaning: Certainly, come in.
        - target: Όχι τώρα, έχει βάφτιση.
          meaning: Not now. There’s a christening.
    ask-visiting-hours:
      intent: ask_visiting_hours
      target: Τι ώρες είναι ανοιχτά για επισκέπτες;
      english: When is it open to visitors?
      responses:
        - target: Ως τη μία, και πάλι μετά τις πέντε.
          meaning: Until one, and again after five.
        - target: Μόνο το πρωί.
          meaning: Only in the morning.
    ask-worship-entry-fee:
      intent: ask_worship_entry_fee
      target: Υπάρχει εισιτήριο;
      english: Is there an entrance fee?
      responses:
        - target: Ναι, πέντε ευρώ, σε μετρητά.
          meaning: Yes, five euros, in cash.
        - target: Όχι, η είσοδος είναι ελεύθερη.
          meaning: No, entry is free.
    ask-worship-step-free:
      intent: ask_worship_step_free
      target: Υπάρχει είσοδος για αναπηρικό αμαξίδιο;
      english: Is there a way in for wheelchairs?
      responses:
        - target: Ναι, από την πλαϊνή πόρτα.
          meaning: Yes, by the side door.
        - target: Δυστυχώς έχει σκαλιά.
          meaning: I’m afraid there are steps.
    who-has-key:
      target: Είναι κλειδωμένα. Ποιος έχει το κλειδί;
      english: It’s locked. Who has the key?
      responses:
        - target: Ρωτήστε στο καφενείο.
          meaning: Ask at the coffee house.
        - target: Ανοίγει μόνο στη γιορτή.
          meaning: It only opens on the feast day.
  What to wear:
    no-shorts:
      speakerRole: staff
      target: Δεν επιτρέπεται η είσοδος με σορτς.
      english: You can’t go in wearing shorts.
      responses:
        - target: Έχετε κάτι να φορέσω;
          meaning: Do you have something I can put on?
        - target: Θα περιμένω έξω.
          meaning: I’ll wait outside.
    ask-dress-suitable:
      intent: ask_dress_suitable
      target: Είναι κατάλληλα τα ρούχα μου;
      english: Am I dressed suitably?
      responses:
        - target: Ναι, μια χαρά.
          meaning: Yes, that’s fine.
        - target: Καλύψτε ώμους και γόνατα, παρακαλώ.
          meaning: Cover your shoulders and knees, please.
    ask-cover-head:
      intent: ask_cover_head
      target: Πρέπει να καλύψω το κεφάλι μου;
      english: Should I cover my head?
      responses:
        - target: Όχι, δεν χρειάζεται.
          meaning: No, there’s no need.
        - target: Ναι, πάρτε ένα μαντίλι από εδώ.
          meaning: Yes, take a scarf from here.
    ask-borrow-scarf:
      intent: ask_borrow_scarf
      target: Μπορώ να δανειστώ κάτι για να καλυφθώ;
      english: Can I borrow something to cover up?
      responses:
        - target: Έχει φούστες και μαντίλια στην είσοδο.
          meaning: There are skirts and scarves at the entrance.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
    ask-remove-shoes:
      intent: ask_remove_shoes
      target: Πρέπει να βγάλω τα παπούτσια μου;
      english: Should I take off my shoes?
      responses:
        - target: Όχι, δεν χρειάζεται.
          meaning: No, there’s no need.
        - target: Ναι, αφήστε τα στην πόρτα.
          meaning: Yes, leave them at the door.
  Inside:
    quiet-please:
      speakerRole: staff
      target: Ησυχία, παρακαλώ, έχει λειτουργία.
      english: Quiet, please. There’s a service on.
      responses:
        - target: Συγγνώμη.
          meaning: Sorry.
        - target: Θα έρθουμε αργότερα.
          meaning: We’ll come back later.
    ask-photos-inside:
      intent: ask_photos_inside
      target: Επιτρέπονται οι φωτογραφίες μέσα;
      english: Are photos allowed inside?
      responses:
        - target: Ναι, χωρίς φλας.
          meaning: Yes, without flash.
        - target: Μόνο στην αυλή.
          meaning: Only in the courtyard.
    ask-area-open:
      intent: ask_area_open
      target: Μπορώ να μπω σε αυτόν τον χώρο;
      english: May I go into this part?
      responses:
        - target: Ναι, περάστε.
          meaning: Yes, go in.
        - target: Όχι, δεν είναι για επισκέπτες.
          meaning: No, it isn’t for visitors.
    ask-light-candle:
      intent: ask_light_candle
      target: Μπορώ να ανάψω ένα κερί;
      english: May I light a candle?
      responses:
        - target: Βεβαίως, ρίχνετε όσα θέλετε στο παγκάρι.
          meaning: Certainly. Put what you like in the box.
        - target: Ναι, έξω στην είσοδο.
          meaning: Yes, out by the entrance.
    ask-donation:
      intent: ask_donation
      target: Πού μπορώ να αφήσω μια δωρεά;
      english: Where can I leave a donation?
      responses:
        - target: Στο κουτί δίπλα στην πόρτα.
          meaning: In the box by the door.
        - target: Δεν χρειάζεται, να είστε καλά.
          meaning: There’s no need, bless you.
    ask-building-age:
      intent: ask_building_age
      target: Πόσο παλιό είναι το κτίριο;
      english: How old is this building?
      responses:
        - target: Περίπου πεντακοσίων ετών.
          meaning: About five hundred years old.
        - target: Δεν ξέρουμε ακριβώς.
          meaning: We don’t know exactly.
    monastery-treat:
      speakerRole: staff
      target: Ελάτε για ένα λουκούμι και λίγο νερό.
      english: Come and have a piece of Turkish delight and some water.
      responses:
        - target: Ευχαριστούμε πολύ.
          meaning: Thank you very much.
        - target: Μόνο λίγο νερό, ευχαριστώ.
          meaning: Just some water, thank you.
  Services:
    ask-service-time:
      intent: ask_service_time
      target: Τι ώρα είναι η επόμενη λειτουργία;
      english: What time is the next service?
      responses:
        - target: Την Κυριακή στις εφτά το πρωί.
          meaning: On Sunday at seven in the morning.
        - target: Σήμερα έχει μόνο εσπερινό, στις έξι.
          meaning: Today there’s only vespers, at six.
    ask-attend-service:
      intent: ask_attend_service
      target: Μπορώ να παρακολουθήσω τη λειτουργία;
      english: May I attend the service?
      responses:
        - target: Βεβαίως, όλοι είναι ευπρόσδεκτοι.
          meaning: Certainly, everyone is welcome.
        - target: Ναι, αλλά κοινωνούν μόνο οι ορθόδοξοι.
          meaning: Yes, but only the Orthodox take communion.
    ask-english-service:
      intent: ask_english_service
      target: Γίνεται λειτουργία στα αγγλικά;
      english: Is there a service in English?
      responses:
        - target: Όχι, μόνο στα ελληνικά.
          meaning: No, only in Greek.
        - target: Ρωτήστε στην καθολική εκκλησία.
          meaning: Ask at the Catholic church.
    ask-place-to-pray:
      intent: ask_place_to_pray
      target: Πού μπορώ να προσευχηθώ;
      english: Where can I pray?
      responses:
        - target: Όπου θέλετε.
          meaning: Wherever you like.
        - target: Εκεί στο πλάι έχει ησυχία.
          meaning: It’s quiet there at the side.
    sabbath-prayers:
      target: Γίνεται προσευχή στη συναγωγή το Σάββατο;
      english: Are there prayers at the synagogue on the Sabbath?
      responses:
        - target: Ναι, φέρτε διαβατήριο.
          meaning: Yes, bring your passport.
        - target: Μόνο στις μεγάλες γιορτές.
          meaning: Only on the major festivals.
    working-mosque:
      target: Υπάρχει τζαμί που λειτουργεί εδώ κοντά;
      english: Is there a working mosque near here?
      responses:
        - target: Ναι, θα σας δείξω στον χάρτη.
          meaning: Yes, I’ll show you on the map.
        - target: Όχι, αυτό είναι μόνο μνημείο.
          meaning: No, this one is only a monument.
