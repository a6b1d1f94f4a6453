note: >-
  Bars fill late, often after eleven, and most serve you at the table. Drinks come with water and a snack, and the receipts collect in a
  small glass until you pay. Toast with “Yia mas”; Greeks drink slowly, and visible drunkenness is frowned on.
sections:
  Arriving:
    room:
      target: Υπάρχει χώρος για {person_count};
      english: Is there room for {person_count}?
      slots: {person_count: person_count=3}
      responses:
        - target: Στην μπάρα, αν θέλετε.
          meaning: At the bar, if you like.
        - target: Μόνο για όρθιους.
          meaning: Standing room only.
    entry:
      answerInput: price
      target: Έχει είσοδο απόψε;
      english: Is there an entry charge tonight?
      responses:
        - target: Όχι, είναι ελεύθερη.
          meaning: No, it’s free.
        - target: Δέκα ευρώ με ποτό.
          meaning: Ten euros with a drink.
    id:
      speakerRole: staff
      target: Μια ταυτότητα, παρακαλώ.
      english: Some ID, please.
      responses:
        - target: Ορίστε το διαβατήριο.
          meaning: Here’s my passport.
        - target: Την έχω στο ξενοδοχείο.
          meaning: It’s at the hotel.
    roof:
      target: Είναι ανοιχτή η ταράτσα;
      english: Is the roof terrace open?
      responses:
        - target: Ναι, ανεβείτε από τη σκάλα.
          meaning: Yes, go up the stairs.
        - target: Όχι απόψε, φυσάει πολύ.
          meaning: Not tonight, it’s too windy.
    minimum:
      answerInput: price
      target: Υπάρχει ελάχιστη κατανάλωση στο τραπέζι;
      english: Is there a minimum spend at the table?
      responses:
        - target: Όχι, πληρώνετε μόνο όσα πιείτε.
          meaning: No, you only pay for what you drink.
        - target: Ένα μπουκάλι ανά τέσσερα άτομα.
          meaning: One bottle for every four people.
    friends:
      target: Περιμένουμε άλλους δύο φίλους.
      english: We’re waiting for two more friends.
      responses:
        - target: Θα φέρω δύο σκαμπό.
          meaning: I’ll bring two stools.
        - target: Θα πάρετε κάτι στο μεταξύ;
          meaning: Will you have something meanwhile?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Θα περιμένουμε.
              english: We’ll wait.
  Ordering:
    what:
      speakerRole: staff
      target: Τι πίνουμε απόψε;
      english: What are we drinking tonight?
      responses:
        - target: Δύο μπίρες για αρχή.
          meaning: Two beers to start.
        - target: Να δω πρώτα τον κατάλογο.
          meaning: Let me see the menu first.
    ouzo:
      target: Ένα ούζο με πάγο και νερό.
      english: An ouzo with ice and water.
      responses:
        - target: Ποτήρι ή καραφάκι;
          meaning: A glass or a small carafe?
          answers:
            - target: Ποτήρι.
              english: A glass.
            - target: Καραφάκι.
              english: A small carafe.
        - target: Να φέρω και μεζέ;
          meaning: Shall I bring some meze too?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    tsipouro:
      target: Θα δοκιμάσω ένα τσίπουρο.
      english: I’ll try a tsipouro.
      responses:
        - target: Με γλυκάνισο ή χωρίς;
          meaning: With or without aniseed?
          answers:
            - target: Με γλυκάνισο.
              english: With aniseed.
            - target: Χωρίς.
              english: Without.
        - target: Έχουμε και παλαιωμένο.
          meaning: We have an aged one too.
    mastiha:
      target: Κάνετε κοκτέιλ με μαστίχα;
      english: Do you make a cocktail with mastic liqueur?
      responses:
        - target: Ναι, με λεμόνι και αγγούρι.
          meaning: Yes, with lemon and cucumber.
        - target: Τη σερβίρουμε μόνο σκέτη, παγωμένη.
          meaning: We only serve it neat and chilled.
    gin:
      target: Ένα τζιν τόνικ, παρακαλώ.
      english: A gin and tonic, please.
      responses:
        - target: Έχετε προτίμηση στο τζιν;
          meaning: Any preference for the gin?
          answers:
            - target: Δεν έχω προτίμηση.
              english: I have no preference.
            - target: Αυτό εδώ.
              english: This one here.
        - target: Απλό ή σπέσιαλ;
          meaning: Standard or premium?
          answers:
            - target: Απλό.
              english: Standard.
            - target: Σπέσιαλ.
              english: Premium.
    ice:
      speakerRole: staff
      target: Πάγο θέλετε;
      english: Do you want ice?
      responses:
        - target: Δύο παγάκια.
          meaning: Two cubes.
        - target: Όχι, σκέτο.
          meaning: No, neat.
    not-sweet:
      target: Θέλω κάτι δροσερό, όχι πολύ γλυκό.
      english: I want something refreshing, not too sweet.
      responses:
        - target: Σας αρέσουν τα ξινά;
          meaning: Do you like sour drinks?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
        - target: Αφήστε το πάνω μου.
          meaning: Leave it to me.
    strong:
      target: Είναι πολύ δυνατό;
      english: Is it very strong?
      responses:
        - target: Σαράντα βαθμοί, με το μαλακό.
          meaning: Forty per cent. Go easy.
        - target: Όχι, πίνεται εύκολα.
          meaning: No, it goes down easily.
    no-alcohol:
      intent: ask_alcohol_free
      target: Τι έχετε χωρίς αλκοόλ;
      english: What do you have without alcohol?
      responses:
        - target: Μπίρα χωρίς αλκοόλ και σπιτική λεμονάδα.
          meaning: Alcohol-free beer and homemade lemonade.
        - target: Αναψυκτικά και χυμούς.
          meaning: Soft drinks and juices.
    snack:
      intent: ask_bar_snacks
      target: Έχετε κάτι να τσιμπήσουμε;
      english: Do you have something to nibble?
      responses:
        - target: Ποικιλία με τυριά και αλλαντικά.
          meaning: A cheese and cold meat platter.
        - target: Μόνο πατατάκια, η κουζίνα έκλεισε.
          meaning: Only crisps. The kitchen has closed.
    order-without-ice:
      intent: order_without_ice
      target: Χωρίς πάγο, παρακαλώ.
      english: No ice, please.
      responses:
        - target: Εντάξει.
          meaning: All right.
        - target: Δεν θα είναι πολύ κρύο.
          meaning: It won’t be very cold.
  Beer and wine:
    order-beers:
      intent: order_beers
      target: '{beer_count}, παρακαλώ.'
      english: '{beer_count}, please.'
      slots: {beer_count: beer_count}
      responses:
        - target: Βαρέλι ή μπουκάλι;
          meaning: Draught or bottled?
          answers:
            - target: Βαρέλι.
              english: Draught.
            - target: Μπουκάλι.
              english: Bottled.
        - target: Αμέσως.
          meaning: Right away.
    draught:
      target: Τι μπίρα έχετε σε βαρέλι;
      english: What beer do you have on draught?
      responses:
        - target: Μια ξανθιά και μια κόκκινη.
          meaning: A lager and a red ale.
        - target: Έχουμε μόνο σε μπουκάλι.
          meaning: We only have bottles.
    size:
      speakerRole: staff
      target: Μικρή ή μεγάλη;
      english: Small or large?
      responses:
        - target: Μια μεγάλη.
          meaning: A large one.
        - target: Μικρή, ευχαριστώ.
          meaning: Small, thanks.
    local-beer:
      intent: ask_local_beer
      target: Έχετε καμιά τοπική μπίρα;
      english: Do you have a local beer?
      responses:
        - target: Ναι, μια αφιλτράριστη.
          meaning: Yes, an unfiltered one.
        - target: Ελληνική ναι, τοπική όχι.
          meaning: Greek, yes. Local, no.
    order-red-wine:
      intent: order_red_wine
      target: Ένα ποτήρι κόκκινο κρασί, παρακαλώ.
      english: A glass of red wine, please.
      responses:
        - target: Ξηρό ή ημίγλυκο;
          meaning: Dry or medium sweet?
          answers:
            - target: Ξηρό.
              english: Dry.
            - target: Ημίγλυκο.
              english: Medium sweet.
        - target: Το έχουμε μόνο σε μπουκάλι.
          meaning: We only have it by the bottle.
    red-wine:
      target: Ποιο κόκκινο σερβίρετε σε ποτήρι;
      english: Which red do you serve by the glass?
      responses:
        - target: Ένα ξινόμαυρο από τη Νάουσα.
          meaning: A Xinomavro from Naoussa.
        - target: Να σας βάλω να δοκιμάσετε;
          meaning: Shall I pour you a taste?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    white-wine:
      intent: order_white_wine
      target: Ένα ποτήρι λευκό κρασί.
      english: A glass of white wine.
      responses:
        - target: Ξηρό ή ημίγλυκο;
          meaning: Dry or medium sweet?
          answers:
            - target: Ξηρό.
              english: Dry.
            - target: Ημίγλυκο.
              english: Medium sweet.
        - target: Ασύρτικο ή μοσχοφίλερο;
          meaning: Assyrtiko or Moschofilero?
          answers:
            - target: Ασύρτικο.
              english: Assyrtiko.
            - target: Μοσχοφίλερο.
              english: Moschofilero.
            - target: Διαλέξτε εσείς.
              english: You choose.
    bottle-price:
      answerInput: price
      target: Πόσο έχει το μπουκάλι;
      english: How much is a bottle?
      responses:
        - target: Τριάντα δύο ευρώ.
          meaning: Thirty-two euros.
        - target: Ανάλογα ποιο, δείτε τη λίστα.
          meaning: It depends which. Look at the list.
  The evening:
    another:
      speakerRole: staff
      target: Να φέρω άλλο ένα;
      english: Shall I bring another?
      responses:
        - target: Ναι, το ίδιο.
          meaning: Yes, the same.
        - target: Όχι, οδηγώ.
          meaning: No, I’m driving.
    round:
      intent: order_same_again
      target: Άλλη μια γύρα από τα ίδια.
      english: Another round of the same.
      responses:
        - target: Έρχονται!
          meaning: Coming up!
        - target: Για όλους;
          meaning: For everyone?
          answers:
            - target: Ναι, για όλους.
              english: Yes, for everyone.
            - target: Μόνο για μένα.
              english: Just for me.
    shots:
      speakerRole: staff
      target: Τα σφηνάκια είναι από εμάς.
      english: The shots are on us.
      responses:
        - target: Ευχαριστούμε, στην υγειά σας!
          meaning: Thank you, your health!
        - target: Ευχαριστώ, αλλά δεν πίνω.
          meaning: Thanks, but I don’t drink.
    cheers:
      intent: make_toast
      target: Γεια μας!
      english: Cheers!
      responses:
        - target: Στην υγειά μας!
          meaning: To our health!
        - target: Άσπρο πάτο!
          meaning: Bottoms up!
    buy-drink:
      target: Να σας κεράσω ένα ποτό;
      english: Can I buy you a drink?
      responses:
        - target: Γιατί όχι; Ευχαριστώ.
          meaning: Why not? Thanks.
        - target: Όχι, ευχαριστώ, είμαι με παρέα.
          meaning: No thanks, I’m with friends.
    live:
      target: Θα έχει ζωντανή μουσική;
      english: Will there be live music?
      responses:
        - target: Ναι, μετά τις έντεκα.
          meaning: Yes, after eleven.
        - target: Μόνο Παρασκευή και Σάββατο.
          meaning: Only on Fridays and Saturdays.
    song:
      target: Ποιο τραγούδι παίζει τώρα;
      english: What song is playing?
      responses:
        - target: Ένα παλιό λαϊκό, θα σας το γράψω.
          meaning: An old Greek popular song. I’ll write it down.
        - target: Ιδέα δεν έχω!
          meaning: I’ve no idea!
    match:
      target: Θα δείξετε τον αγώνα;
      english: Will you be showing the match?
      responses:
        - target: Ναι, στη μεγάλη οθόνη.
          meaning: Yes, on the big screen.
        - target: Δεν έχουμε τηλεόραση.
          meaning: We don’t have a television.
    smoking:
      intent: ask_smoking_area
      target: Πού επιτρέπεται το κάπνισμα;
      english: Where is smoking allowed?
      responses:
        - target: Μόνο έξω, στην αυλή.
          meaning: Only outside, in the courtyard.
        - target: Στο πεζοδρόμιο, έχει τασάκια.
          meaning: On the pavement. There are ashtrays.
    closing:
      answerInput: time
      target: Μέχρι τι ώρα μένετε ανοιχτά;
      english: How late do you stay open?
      responses:
        - target: Μέχρι τις τρεις περίπου.
          meaning: Until about three.
        - target: Όσο έχει κόσμο.
          meaning: As long as there are people.
    offer-round:
      intent: offer_round
      target: Αυτή τη γύρα την κερνάω εγώ.
      english: This round is on me.
      responses:
        - target: Στην υγειά σας!
          meaning: Your health!
        - target: Αποκλείεται, εμείς κερνάμε!
          meaning: No way, it’s our treat!
  Problems:
    quieter:
      target: Υπάρχει πιο ήσυχη γωνιά;
      english: Is there a quieter corner?
      responses:
        - target: Στο βάθος, μακριά από τα ηχεία.
          meaning: At the back, away from the speakers.
        - target: Απόψε δύσκολα.
          meaning: Not much chance tonight.
    odd-taste:
      target: Το ποτό μου έχει περίεργη γεύση.
      english: My drink tastes strange.
      responses:
        - target: Μην το πιείτε, θα το αλλάξω.
          meaning: Don’t drink it. I’ll replace it.
        - target: Νιώθετε καλά;
          meaning: Do you feel all right?
          answers:
            - target: Ναι, είμαι καλά.
              english: Yes, I’m fine.
            - target: Όχι, χρειάζομαι βοήθεια.
              english: No, I need help.
    harassed:
      intent: report_harassment
      target: Κάποιος με ενοχλεί, με βοηθάτε;
      english: Someone is bothering me. Can you help?
      responses:
        - target: Μείνετε εδώ, φωνάζω την ασφάλεια.
          meaning: Stay here. I’m calling security.
        - target: Δείξτε μου ποιος είναι.
          meaning: Show me who it is.
    jacket:
      target: Δεν βρίσκω το μπουφάν μου.
      english: I can’t find my jacket.
      responses:
        - target: Τι χρώμα είναι;
          meaning: What colour is it?
          answers:
            - target: Είναι {colour}.
              english: It’s {colour}.
              slots: {colour: colour}
            - target: Σας δείχνω φωτογραφία.
              english: I’ll show you a photo.
        - target: Μας έφεραν ένα, αυτό είναι;
          meaning: One was handed in. Is this it?
          answers:
            - target: Ναι, αυτό.
              english: Yes, that one.
            - target: Όχι.
              english: No.
    report-spiked-drink:
      intent: report_spiked_drink
      target: Νομίζω ότι κάποιος έριξε κάτι στο ποτό μου.
      english: I think my drink has been spiked.
      responses:
        - target: Μην το πιείτε, μείνετε εδώ μαζί μου.
          meaning: Don’t drink it. Stay here with me.
        - target: Καλώ ασθενοφόρο τώρα.
          meaning: I’m calling an ambulance now.
  Paying:
    pay-end:
      target: Πληρώνουμε τώρα ή στο τέλος;
      english: Do we pay now or at the end?
      responses:
        - target: Στο τέλος, όλα μαζί.
          meaning: At the end, all together.
        - target: Με κάθε παραγγελία.
          meaning: With each order.
    owe:
      answerInput: price
      target: Τι σας χρωστάμε;
      english: What do we owe you?
      responses:
        - target: Είκοσι οχτώ ευρώ.
          meaning: Twenty-eight euros.
        - target: Δώστε μου τις αποδείξεις να τα βγάλω.
          meaning: Give me the receipts and I’ll add it up.
    extra-drink:
      target: Χρεώσατε ένα ποτό παραπάνω.
      english: You’ve charged for one drink too many.
      responses:
        - target: Σωστά, το διορθώνω.
          meaning: That’s right, I’ll correct it.
        - target: Το πήρε ο φίλος σας στην μπάρα.
          meaning: Your friend had it at the bar.
    last-orders:
      speakerRole: staff
      target: Κλείνουμε σε λίγο, κάτι τελευταίο;
      english: We’re closing soon. One last drink?
      responses:
        - target: Ένα τελευταίο και φεύγουμε.
          meaning: One last one and we’re off.
        - target: Όχι, μόνο τον λογαριασμό.
          meaning: No, just the bill.
    taxi-home:
      target: Πού θα βρω ταξί τέτοια ώρα;
      english: Where will I find a taxi at this hour?
      responses:
        - target: Έχει πιάτσα στην πλατεία.
          meaning: There’s a rank in the square.
        - target: Να σας καλέσω ένα;
          meaning: Shall I call you one?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
