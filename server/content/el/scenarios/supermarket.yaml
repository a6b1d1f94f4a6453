note: >-
  Large supermarkets usually close on Sundays, when mini-markets and kiosks fill the gap. Loose fruit may need weighing before the till, and
  cheese is cut to order at the counter. Greet the cashier with “Yia sas”; bags cost a few cents.
sections:
  Finding things:
    basket:
      target: Πού είναι τα καλάθια;
      english: Where are the baskets?
      responses:
        - target: Στην είσοδο, δεξιά.
          meaning: At the entrance, on the right.
        - target: Πάρτε αυτό εδώ.
          meaning: Take this one.
    help:
      speakerRole: staff
      target: Ψάχνετε κάτι;
      english: Are you looking for something?
      responses:
        - target: Ναι, αυτό στη φωτογραφία.
          meaning: Yes, this in the photo.
        - target: Όχι, απλώς κοιτάζω.
          meaning: No, just looking.
    water:
      target: Πού έχετε τις εξάδες νερό;
      english: Where are the six-packs of water?
      responses:
        - target: Στον τελευταίο διάδρομο.
          meaning: In the last aisle.
        - target: Έξω, δίπλα στην πόρτα.
          meaning: Outside, by the door.
    milk:
      target: Ψάχνω φρέσκο γάλα.
      english: I’m looking for fresh milk.
      responses:
        - target: Πλήρες ή ελαφρύ;
          meaning: Whole or low-fat?
          answers:
            - target: Πλήρες.
              english: Whole.
            - target: Ελαφρύ.
              english: Low-fat.
        - target: Στα ψυγεία, στο βάθος.
          meaning: In the fridges at the back.
    eggs:
      target: Δεν βρίσκω τα αυγά.
      english: I can’t find the eggs.
      responses:
        - target: Ελάτε να σας δείξω.
          meaning: Come, I’ll show you.
        - target: Τελείωσαν, φέρνουμε αύριο.
          meaning: They’re sold out. We get more tomorrow.
    tea:
      target: Σε ποιον διάδρομο είναι το τσάι;
      english: Which aisle is the tea in?
      responses:
        - target: Στον τρίτο, με τους καφέδες.
          meaning: The third, with the coffee.
        - target: Στον κάτω όροφο.
          meaning: On the floor below.
    oil:
      target: Ποιο ελαιόλαδο είναι της περιοχής;
      english: Which olive oil is local?
      responses:
        - target: Αυτό στον τενεκέ.
          meaning: The one in the tin.
        - target: Κανένα, όλα είναι από την Κρήτη.
          meaning: None. They’re all from Crete.
    reach:
      intent: ask_reach_shelf
      target: Μου πιάνετε εκείνο από ψηλά;
      english: Could you reach that one up there for me?
      responses:
        - target: Αυτό εδώ;
          meaning: This one?
          answers:
            - target: Ναι, αυτό.
              english: Yes, that one.
            - target: Όχι, το άλλο.
              english: No, the other one.
        - target: Μισό λεπτό να φέρω σκάλα.
          meaning: Just a moment while I get a ladder.
    ask-find-food:
      intent: ask_find_food
      target: Πού θα βρω {grocery};
      english: Where can I find {grocery}?
      slots: {grocery: grocery}
      responses:
        - target: Ελάτε να σας δείξω.
          meaning: Come, I’ll show you.
        - target: Δυστυχώς δεν έχουμε.
          meaning: I’m afraid we don’t have any.
  Household:
    nappies:
      target: Έχετε πάνες και μωρομάντιλα;
      english: Do you have nappies and baby wipes?
      responses:
        - target: Ναι, τι νούμερο;
          meaning: Yes, what size?
          answers:
            - target: Νούμερο {size}.
              english: Size {size}.
              slots: {size: nappy_size}
            - target: Το μωρό ζυγίζει {kilo_count}.
              english: The baby weighs {kilo_count}.
              slots: {kilo_count: baby_kilo_count=10}
        - target: Μόνο μωρομάντιλα.
          meaning: Only wipes.
    toilet-roll:
      target: Χρειάζομαι χαρτί υγείας.
      english: I need toilet paper.
      responses:
        - target: Μετά τα απορρυπαντικά.
          meaning: Past the detergents.
        - target: Το πουλάμε και με το ρολό.
          meaning: We sell single rolls too.
    detergent:
      target: Αυτό είναι για ρούχα ή για πιάτα;
      english: Is this for clothes or dishes?
      responses:
        - target: Για ρούχα, στο χέρι.
          meaning: For hand-washing clothes.
        - target: Κανένα από τα δύο, είναι χλωρίνη.
          meaning: Neither. It’s bleach.
    ice:
      target: Πουλάτε παγάκια;
      english: Do you sell ice cubes?
      responses:
        - target: Στον καταψύκτη με τα παγωτά.
          meaning: In the ice cream freezer.
        - target: Όχι, ρωτήστε στην κάβα.
          meaning: No, ask at the off-licence.
    painkillers:
      target: Έχετε παυσίπονα;
      english: Do you have painkillers?
      responses:
        - target: Όχι, μόνο στο φαρμακείο.
          meaning: No, only at the pharmacy.
        - target: Όχι, αλλά έχει φαρμακείο δίπλα.
          meaning: No, but there’s a pharmacy next door.
    ask-baby-products:
      intent: ask_baby_products
      target: Πού είναι οι πάνες και οι βρεφικές τροφές;
      english: Where are the nappies and baby food?
      responses:
        - target: Στον τελευταίο διάδρομο.
          meaning: In the last aisle.
        - target: Βρεφικές τροφές θα βρείτε στο φαρμακείο.
          meaning: You’ll find baby food at the pharmacy.
    ask-batteries:
      intent: ask_batteries
      target: Έχετε μπαταρίες σαν αυτή;
      english: Do you have batteries like this one?
      responses:
        - target: Ναι, δίπλα στο ταμείο.
          meaning: Yes, next to the till.
        - target: Όχι σε αυτό το μέγεθος.
          meaning: Not in that size.
  Fresh food:
    weigh:
      intent: ask_weigh_produce
      target: Τα φρούτα τα ζυγίζω εγώ;
      english: Do I weigh the fruit myself?
      responses:
        - target: Όχι, ζυγίζονται στο ταμείο.
          meaning: No, it’s weighed at the till.
        - target: Δώστε τα σε μένα.
          meaning: Give it to me.
    ripe:
      target: Είναι ώριμα τα ροδάκινα;
      english: Are the peaches ripe?
      responses:
        - target: Ναι, μέλι είναι.
          meaning: Yes, sweet as honey.
        - target: Θέλουν δυο μέρες ακόμα.
          meaning: They need two more days.
    watermelon:
      target: Κόβετε μισό καρπούζι;
      english: Would you cut half a watermelon?
      responses:
        - target: Ναι, διαλέξτε ένα.
          meaning: Yes, pick one.
        - target: Το δίνουμε μόνο ολόκληρο.
          meaning: We only sell it whole.
    number:
      target: Παίρνω νούμερο για τα τυριά;
      english: Do I take a number for the cheese counter?
      responses:
        - target: Ναι, από το μηχάνημα.
          meaning: Yes, from the machine.
        - target: Όχι, πείτε μου.
          meaning: No, go ahead.
    feta:
      intent: order_deli_weight
      target: '{weight} {deli_food}, παρακαλώ.'
      english: '{weight} of {deli_food}, please.'
      slots: {weight: weight=two_hundred_grams, deli_food: deli_food}
      responses:
        - target: Από αυτό εδώ;
          meaning: From this one?
          answers:
            - target: Ναι, αυτό.
              english: Yes, that one.
            - target: Όχι, το άλλο.
              english: No, the other one.
        - target: Κάτι άλλο;
          meaning: Anything else?
          answers:
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
            - target: Και {weight} {deli_food}.
              english: And {weight} of {deli_food}.
              slots: {weight: weight=one_hundred_grams, deli_food: deli_food=ham}
    over:
      speakerRole: staff
      target: Βγήκε λίγο παραπάνω, να το αφήσω;
      english: It’s a little over. Shall I leave it?
      responses:
        - target: Αφήστε το.
          meaning: Leave it.
        - target: Βγάλτε λίγο, παρακαλώ.
          meaning: Take a little off, please.
    ham:
      target: Έξι λεπτές φέτες ζαμπόν.
      english: Six thin slices of ham.
      responses:
        - target: Καπνιστό ή βραστό;
          meaning: Smoked or boiled?
          answers:
            - target: Καπνιστό.
              english: Smoked.
            - target: Βραστό.
              english: Boiled.
        - target: Έτσι είναι καλά;
          meaning: Is this all right?
          answers:
            - target: Ναι, μια χαρά.
              english: Yes, that’s fine.
            - target: Πιο λεπτές, παρακαλώ.
              english: Thinner, please.
    olives:
      target: Μου γεμίζετε ένα κεσεδάκι ελιές;
      english: Could you fill a small tub with olives?
      responses:
        - target: Καλαμών ή πράσινες;
          meaning: Kalamata or green?
          answers:
            - target: Καλαμών.
              english: Kalamata.
            - target: Πράσινες.
              english: Green.
        - target: Με κουκούτσι ή χωρίς;
          meaning: With or without stones?
          answers:
            - target: Με κουκούτσι.
              english: With stones.
            - target: Χωρίς.
              english: Without.
    vacuum:
      target: Το κλείνετε αεροστεγώς για ταξίδι;
      english: Can you vacuum-pack it for travel?
      responses:
        - target: Ναι, σε ένα λεπτό.
          meaning: Yes, in a minute.
        - target: Όχι, πάρτε το συσκευασμένο.
          meaning: No, take the pre-packed one.
    mince:
      target: Μισό κιλό κιμά μοσχαρίσιο.
      english: Half a kilo of minced beef.
      responses:
        - target: Σας τον κόβω τώρα.
          meaning: I’ll mince it for you now.
        - target: Για μπιφτέκια ή για σάλτσα;
          meaning: For patties or for sauce?
          answers:
            - target: Για μπιφτέκια.
              english: For patties.
            - target: Για σάλτσα.
              english: For sauce.
    ready-food:
      target: Έχετε μαγειρεμένο φαγητό;
      english: Do you have cooked food?
      responses:
        - target: Κοτόπουλο ψητό και φασολάκια.
          meaning: Roast chicken and green beans.
        - target: Μόνο το μεσημέρι.
          meaning: Only at lunchtime.
  Labels:
    expiry:
      intent: ask_use_by_date
      target: Πότε λήγει αυτό;
      english: When does this expire?
      responses:
        - target: Σε μία εβδομάδα.
          meaning: In a week.
        - target: Σήμερα, πάρτε άλλο.
          meaning: Today. Take another.
    price:
      answerInput: price
      target: Δεν έχει τιμή, πόσο κάνει;
      english: There’s no price. How much is it?
      responses:
        - target: Τρία και δέκα.
          meaning: Three euros ten.
        - target: Να το περάσω από το ταμείο.
          meaning: Let me scan it at the till.
    offer:
      target: Πώς λειτουργεί η προσφορά;
      english: How does the offer work?
      responses:
        - target: Ένα συν ένα δώρο.
          meaning: Buy one, get one free.
        - target: Μόνο με την κάρτα μέλους.
          meaning: Only with the loyalty card.
    label-milk:
      dietaryRestriction: milk
      target: Γράφει η ετικέτα αν περιέχει γάλα;
      english: Does the label say whether it contains milk?
      responses:
        - target: Γράφει ότι δεν περιέχει γάλα.
          meaning: It says it contains no milk.
          suitability: unknown
        - target: Περιέχει γάλα σε σκόνη.
          meaning: It contains milk powder.
          suitability: unsuitable
        - target: Δεν φαίνεται, δεν μπορώ να σας πω.
          meaning: It isn’t clear. I can’t tell you.
          suitability: unknown
    label-gluten:
      dietaryRestriction: coeliac
      target: Αυτό έχει σήμανση χωρίς γλουτένη;
      english: Is this labelled gluten-free?
      responses:
        - target: Το γράφει καθαρά, χωρίς γλουτένη.
          meaning: It clearly says gluten-free.
          suitability: unknown
        - target: Περιέχει σιτάρι.
          meaning: It contains wheat.
          suitability: unsuitable
        - target: Δεν γράφει κάτι, δεν ξέρω.
          meaning: It doesn’t say. I don’t know.
          suitability: unknown
    ask-water-still:
      intent: ask_water_still
      target: Αυτό το νερό είναι φυσικό ή ανθρακούχο;
      english: Is this water still or sparkling?
      responses:
        - target: Φυσικό, χωρίς ανθρακικό.
          meaning: Still, with no gas.
        - target: Ανθρακούχο.
          meaning: Sparkling.
  At the till:
    till-open:
      intent: ask_till_open
      target: Είναι ανοιχτό αυτό το ταμείο;
      english: Is this till open?
      responses:
        - target: Ναι, ελάτε.
          meaning: Yes, come along.
        - target: Κλείνω, περάστε δίπλα.
          meaning: I’m closing. Go to the next one.
    go-ahead:
      target: Έχω μόνο αυτό, να περάσω;
      english: I only have this. May I go ahead?
      responses:
        - target: Ναι, περάστε μπροστά.
          meaning: Yes, go in front.
        - target: Συγγνώμη, βιάζομαι κι εγώ.
          meaning: Sorry, I’m in a hurry too.
    bag:
      speakerRole: staff
      target: Σακούλα θέλετε;
      english: Do you want a bag?
      responses:
        - target: Ναι, μία μεγάλη.
          meaning: Yes, one large one.
        - target: Όχι, έχω δική μου.
          meaning: No, I have my own.
    loyalty:
      speakerRole: staff
      target: Κάρτα μέλους έχετε;
      english: Do you have a loyalty card?
      responses:
        - target: Όχι, δεν έχω.
          meaning: No, I don’t.
        - target: Όχι, είμαι εδώ για διακοπές.
          meaning: No, I’m here on holiday.
    unweighed:
      speakerRole: staff
      target: Αυτά δεν τα ζυγίσατε.
      english: You haven’t weighed these.
      responses:
        - target: Συγγνώμη, πάω τώρα.
          meaning: Sorry, I’ll go now.
        - target: Δεν πειράζει, τα αφήνω.
          meaning: Never mind, I’ll leave them.
    pin:
      speakerRole: staff
      target: Βάλτε το πιν σας.
      english: Enter your PIN.
      responses:
        - target: Έτοιμο, πέρασε;
          meaning: Done. Has it gone through?
        - target: Θα δοκιμάσω άλλη κάρτα.
          meaning: I’ll try another card.
    euros:
      intent: ask_local_currency
      target: Χρεώστε με σε ευρώ, παρακαλώ.
      english: Charge me in euros, please.
      responses:
        - target: Διαλέξτε το στην οθόνη.
          meaning: Choose it on the screen.
        - target: Σε ευρώ είναι.
          meaning: It is in euros.
    fifty:
      target: Έχετε ρέστα από πενηντάρικο;
      english: Do you have change for a fifty?
      responses:
        - target: Ναι, κανένα θέμα.
          meaning: Yes, no trouble.
        - target: Μήπως έχετε μικρότερο;
          meaning: Do you have anything smaller?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
    ask-carrier-bag:
      intent: ask_carrier_bag
      target: Μια σακούλα, παρακαλώ.
      english: A bag, please.
      responses:
        - target: Μικρή ή μεγάλη;
          meaning: Small or large?
          answers:
            - target: Μικρή.
              english: Small.
            - target: Μεγάλη.
              english: Large.
        - target: Ορίστε, χρεώνεται.
          meaning: Here you are. There’s a charge.
    decline-carrier-bag:
      intent: decline_carrier_bag
      target: Δεν χρειάζομαι σακούλα.
      english: I don’t need a bag.
      responses:
        - target: Εντάξει.
          meaning: All right.
        - target: Ορίστε η απόδειξη.
          meaning: Here’s your receipt.
    ask-self-checkout-help:
      intent: ask_self_checkout_help
      target: Με βοηθάτε με το αυτόματο ταμείο;
      english: Could you help me with the self-checkout?
      responses:
        - target: Έρχομαι αμέσως.
          meaning: I’m coming right away.
        - target: Κόλλησε, περάστε από εδώ.
          meaning: It’s frozen. Come over here.
  Problems and questions:
    shelf-price:
      intent: report_wrong_price
      target: Στο ράφι έγραφε άλλη τιμή.
      english: The shelf showed a different price.
      responses:
        - target: Πάω να το δω.
          meaning: I’ll go and check.
        - target: Η προσφορά έληξε χθες.
          meaning: The offer ended yesterday.
    exchange:
      target: Είναι χαλασμένο, μπορώ να το αλλάξω;
      english: It’s gone off. Can I exchange it?
      responses:
        - target: Φυσικά, πάρτε άλλο.
          meaning: Of course, take another.
        - target: Έχετε την απόδειξη;
          meaning: Do you have the receipt?
          answers:
            - target: Ναι, ορίστε.
              english: Yes, here you are.
            - target: Δυστυχώς όχι.
              english: Unfortunately not.
    bottles:
      target: Πού επιστρέφω τα άδεια μπουκάλια;
      english: Where do I return empty bottles?
      responses:
        - target: Στο μηχάνημα έξω.
          meaning: At the machine outside.
        - target: Αυτά πάνε στην ανακύκλωση.
          meaning: Those go in the recycling.
    sunday:
      target: Ανοίγετε την Κυριακή;
      english: Do you open on Sunday?
      responses:
        - target: Μόνο το πρωί.
          meaning: Only in the morning.
        - target: Όχι, μόνο το μίνι μάρκετ ανοίγει.
          meaning: No, only the mini-market opens.
