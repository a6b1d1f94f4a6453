note: >-
  Say “Kaliméra” and sit down; a waiter brings water and takes your order. Coffee is sweetened as it is made, so ask for skéto (no sugar),
  métrio (medium) or glykó (sweet). Nobody will hurry you, and it is usual to leave a few coins.
sections:
  Arriving:
    sit-outside:
      target: Μπορούμε να καθίσουμε έξω;
      english: Can we sit outside?
      responses:
        - target: Όπου θέλετε, έρχομαι.
          meaning: Wherever you like. I’m coming.
        - target: Έξω είναι γεμάτα, μόνο μέσα.
          meaning: It’s full outside. Inside only.
    table-free:
      target: Είναι ελεύθερο αυτό το τραπέζι;
      english: Is this table free?
      responses:
        - target: Ναι, μισό λεπτό να το καθαρίσω.
          meaning: Yes, just a moment while I clean it.
        - target: Όχι, είναι κρατημένο.
          meaning: No, it’s reserved.
    shade:
      target: Έχετε τραπέζι στη σκιά;
      english: Do you have a table in the shade?
      responses:
        - target: Εκεί, κάτω από την τέντα.
          meaning: There, under the awning.
        - target: Θα σας ανοίξω την ομπρέλα.
          meaning: I’ll open the parasol for you.
    table-service:
      intent: ask_order_at_counter
      target: Παραγγέλνουμε στο ταμείο;
      english: Do we order at the till?
      responses:
        - target: Όχι, καθίστε και θα έρθω εγώ.
          meaning: No, sit down and I’ll come over.
        - target: Ναι, και σας φωνάζουμε.
          meaning: Yes, and then we call you.
    here-or-away:
      speakerRole: staff
      target: Για εδώ ή για έξω;
      english: To have here or take away?
      responses:
        - target: Για εδώ.
          meaning: To have here.
        - target: Στο χέρι, παρακαλώ.
          meaning: To take away, please.
    menu:
      target: Μου φέρνετε τον κατάλογο;
      english: Could you bring me the menu?
      responses:
        - target: Αμέσως, ορίστε.
          meaning: Right away. Here you are.
        - target: Σκανάρετε τον κωδικό στο τραπέζι.
          meaning: Scan the code on the table.
    ask-seat-free:
      intent: ask_seat_free
      target: Είναι ελεύθερη η θέση;
      english: Is this seat free?
      responses:
        - target: Ναι, καθίστε.
          meaning: Yes, sit down.
        - target: Όχι, είναι πιασμένη.
          meaning: No, it’s taken.
    order-takeaway:
      intent: order_takeaway
      target: Σε πακέτο, παρακαλώ.
      english: To take away, please.
      responses:
        - target: Καπάκι θέλετε;
          meaning: Do you want a lid?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
        - target: Αμέσως.
          meaning: Right away.
    order-for-here:
      intent: order_for_here
      target: Για εδώ, παρακαλώ.
      english: To have here, please.
      responses:
        - target: Καθίστε και σας το φέρνω.
          meaning: Sit down and I’ll bring it over.
        - target: Στο τραπέζι έχει άλλη τιμή.
          meaning: The price is different at a table.
  Coffee:
    what-to-drink:
      speakerRole: staff
      target: Τι θα πιείτε;
      english: What will you have to drink?
      responses:
        - target: Έναν καφέ και ένα νερό.
          meaning: A coffee and a water.
        - target: Δώστε μας δύο λεπτά.
          meaning: Give us two minutes.
    greek-coffee:
      target: Έναν ελληνικό μέτριο, παρακαλώ.
      english: A medium-sweet Greek coffee, please.
      responses:
        - target: Μονό ή διπλό;
          meaning: Single or double?
          answers:
            - target: Μονό.
              english: Single.
            - target: Διπλό.
              english: Double.
        - target: Ελληνικό δεν κάνουμε, μόνο εσπρέσο.
          meaning: We don’t do Greek coffee, only espresso.
    freddo:
      target: Έναν φρέντο εσπρέσο σκέτο.
      english: An iced espresso with no sugar.
      responses:
        - target: Με πολύ πάγο;
          meaning: With lots of ice?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Με λίγο.
              english: With a little.
        - target: Έγινε. Κάτι άλλο;
          meaning: Done. Anything else?
          answers:
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
            - target: Και {drink}.
              english: And {drink}.
              slots: {drink: drink=still_water}
    freddo-cappuccino:
      target: Θα ήθελα έναν φρέντο καπουτσίνο.
      english: I’d like an iced cappuccino.
      responses:
        - target: Κανέλα ή σοκολάτα από πάνω;
          meaning: Cinnamon or chocolate on top?
          answers:
            - target: Κανέλα.
              english: Cinnamon.
            - target: Σοκολάτα.
              english: Chocolate.
            - target: Τίποτα.
              english: Nothing.
        - target: Ζάχαρη να βάλω;
          meaning: Shall I add sugar?
          answers:
            - target: Όχι, σκέτο.
              english: No, without sugar.
            - target: Ναι, μέτριο.
              english: Yes, medium sweet.
    frappe:
      target: Έναν φραπέ γλυκό με γάλα.
      english: A sweet frappé with milk.
      responses:
        - target: Εβαπορέ ή φρέσκο;
          meaning: Evaporated or fresh?
          answers:
            - target: Εβαπορέ.
              english: Evaporated.
            - target: Φρέσκο.
              english: Fresh.
        - target: Πόσο γάλα, λίγο;
          meaning: How much milk, a little?
          answers:
            - target: Λίγο.
              english: A little.
            - target: Πολύ.
              english: A lot.
    hot-or-cold:
      speakerRole: staff
      target: Ζεστό ή κρύο;
      english: Hot or cold?
      responses:
        - target: Ζεστό, παρακαλώ.
          meaning: Hot, please.
        - target: Κρύο, με παγάκια.
          meaning: Cold, with ice cubes.
    filter:
      target: Έχετε καφέ φίλτρου;
      english: Do you have filter coffee?
      responses:
        - target: Ναι, θέλετε και γάλα;
          meaning: Yes, would you like milk too?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
        - target: Όχι, να σας κάνω έναν αμερικάνο;
          meaning: No, shall I make you an americano?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
    order-espresso:
      intent: order_espresso
      target: Έναν εσπρέσο, παρακαλώ.
      english: An espresso, please.
      responses:
        - target: Μονό ή διπλό;
          meaning: Single or double?
          answers:
            - target: Μονό.
              english: Single.
            - target: Διπλό.
              english: Double.
        - target: Αμέσως.
          meaning: Right away.
    order-milky-coffee:
      intent: order_milky_coffee
      target: Έναν καφέ με γάλα, παρακαλώ.
      english: A coffee with milk, please.
      responses:
        - target: Καπουτσίνο ή φίλτρου;
          meaning: Cappuccino or filter?
          answers:
            - target: Καπουτσίνο.
              english: Cappuccino.
            - target: Φίλτρου.
              english: Filter.
        - target: Ζάχαρη να βάλω;
          meaning: Shall I add sugar?
          answers:
            - target: Όχι, σκέτο.
              english: No, without sugar.
            - target: Ναι, μέτριο.
              english: Yes, medium sweet.
    order-black-coffee:
      intent: order_black_coffee
      target: Έναν μεγάλο αμερικάνο χωρίς γάλα, παρακαλώ.
      english: A large black americano, please.
      responses:
        - target: Ζάχαρη να βάλω;
          meaning: Shall I add sugar?
          answers:
            - target: Όχι, σκέτο.
              english: No, without sugar.
            - target: Ναι, μέτριο.
              english: Yes, medium sweet.
        - target: Αμέσως.
          meaning: Right away.
    ask-iced-coffee:
      intent: ask_iced_coffee
      target: Κάνετε κρύο καφέ;
      english: Do you do iced coffee?
      responses:
        - target: Ναι, φρέντο και φραπέ.
          meaning: Yes, iced espresso and frappé.
        - target: Μόνο φραπέ.
          meaning: Only frappé.
  Milk and sugar:
    how-sweet:
      speakerRole: staff
      target: Πώς τον πίνετε;
      english: How do you take your coffee?
      responses:
        - target: Σκέτο.
          meaning: No sugar.
        - target: Μέτριο.
          meaning: Medium sweet.
        - target: Γλυκό.
          meaning: Sweet.
    which-sugar:
      speakerRole: staff
      target: Λευκή ή καστανή ζάχαρη;
      english: White or brown sugar?
      responses:
        - target: Καστανή, μισή κουταλιά.
          meaning: Brown, half a spoonful.
        - target: Καθόλου ζάχαρη.
          meaning: No sugar at all.
    oat-milk:
      intent: ask_oat_milk
      target: Έχετε γάλα βρώμης;
      english: Do you have oat milk?
      responses:
        - target: Ναι, με πενήντα λεπτά επιπλέον.
          meaning: Yes, for fifty cents extra.
        - target: Μόνο αμυγδάλου.
          meaning: Only almond.
    milk-aside:
      target: Το γάλα χωριστά, αν γίνεται.
      english: The milk on the side, if possible.
      responses:
        - target: Να σας το ζεστάνω;
          meaning: Shall I warm it for you?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
        - target: Θα το φέρω σε κανατάκι.
          meaning: I’ll bring it in a little jug.
    decaf:
      intent: ask_decaf
      target: Γίνεται ντεκαφεϊνέ;
      english: Can it be decaf?
      responses:
        - target: Γίνεται, και ζεστός και κρύος.
          meaning: It can, both hot and cold.
        - target: Δυστυχώς μας τελείωσε.
          meaning: Unfortunately we’ve run out.
  Other drinks and food:
    mountain-tea:
      target: Ένα τσάι του βουνού, παρακαλώ.
      english: A mountain tea, please.
      responses:
        - target: Με μέλι και λεμόνι;
          meaning: With honey and lemon?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
        - target: Έχουμε μόνο χαμομήλι και πράσινο.
          meaning: We only have camomile and green.
    black-tea:
      intent: order_tea
      target: Ένα μαύρο τσάι με λίγο κρύο γάλα.
      english: A black tea with a little cold milk.
      responses:
        - target: Σε κούπα ή σε τσαγιέρα;
          meaning: In a mug or a teapot?
          answers:
            - target: Σε κούπα.
              english: In a mug.
            - target: Σε τσαγιέρα.
              english: In a teapot.
        - target: Σας το φέρνω αμέσως.
          meaning: I’ll bring it straight away.
    juice:
      target: Ο χυμός πορτοκάλι είναι φυσικός;
      english: Is the orange juice freshly squeezed?
      responses:
        - target: Ναι, τον στύβουμε τώρα.
          meaning: Yes, we squeeze it to order.
        - target: Όχι, είναι από κουτί.
          meaning: No, it’s from a carton.
    chocolate:
      target: Μια ζεστή σοκολάτα για το παιδί.
      english: A hot chocolate for the child.
      responses:
        - target: Με σαντιγί;
          meaning: With whipped cream?
          answers:
            - target: Ναι, βάλτε.
              english: Yes, add some.
            - target: Όχι, χωρίς.
              english: No, without.
        - target: Θα την κάνω χλιαρή.
          meaning: I’ll make it lukewarm.
    water:
      target: Μας φέρνετε λίγο νερό ακόμα;
      english: Could you bring us some more water?
      responses:
        - target: Σας αφήνω την κανάτα.
          meaning: I’ll leave you the jug.
        - target: Έχουμε μόνο εμφιαλωμένο.
          meaning: We only have bottled.
    breakfast:
      target: Σερβίρετε ακόμα πρωινό;
      english: Are you still serving breakfast?
      responses:
        - target: Ναι, μέχρι τη μία.
          meaning: Yes, until one.
        - target: Τώρα μόνο τοστ και σάντουιτς.
          meaning: Only toasties and sandwiches now.
    toastie:
      target: Ένα τοστ ζαμπόν τυρί.
      english: A ham and cheese toastie.
      responses:
        - target: Να βάλω και ντομάτα;
          meaning: Shall I add tomato?
          answers:
            - target: Ναι, βάλτε.
              english: Yes, add some.
            - target: Όχι, χωρίς.
              english: No, without.
        - target: Σας πειράζει να βάλω γαλοπούλα;
          meaning: Do you mind turkey instead?
          answers:
            - target: Βάλτε γαλοπούλα.
              english: Use turkey.
            - target: Τότε μόνο τυρί.
              english: Just cheese, then.
    yoghurt:
      target: Θα πάρω ένα γιαούρτι με μέλι.
      english: I’ll have a yoghurt with honey.
      responses:
        - target: Θέλετε και καρύδια;
          meaning: Would you like walnuts too?
          answers:
            - target: Ναι, βάλτε.
              english: Yes, add some.
            - target: Όχι, χωρίς.
              english: No, without.
        - target: Με φρούτα ή σκέτο;
          meaning: With fruit or without?
          answers:
            - target: Με φρούτα.
              english: With fruit.
            - target: Σκέτο.
              english: Without.
    sweets:
      target: Τι γλυκά έχετε σήμερα;
      english: What desserts do you have today?
      responses:
        - target: Πορτοκαλόπιτα και κέικ.
          meaning: Orange syrup pie and cake.
        - target: Ελάτε να δείτε στη βιτρίνα.
          meaning: Come and look in the display case.
    ice-cream:
      target: Δύο μπάλες παγωτό, παρακαλώ.
      english: Two scoops of ice cream, please.
      responses:
        - target: Χωνάκι ή κυπελλάκι;
          meaning: Cone or tub?
          answers:
            - target: Χωνάκι.
              english: A cone.
            - target: Κυπελλάκι.
              english: A tub.
        - target: Τι γεύσεις θέλετε;
          meaning: Which flavours would you like?
          answers:
            - target: Βανίλια και σοκολάτα.
              english: Vanilla and chocolate.
            - target: Αυτές τις δύο.
              english: These two.
    order-orange-juice:
      intent: order_orange_juice
      target: Έναν χυμό πορτοκάλι, παρακαλώ.
      english: An orange juice, please.
      responses:
        - target: Σας τον στύβω τώρα.
          meaning: I’ll squeeze it for you now.
        - target: Δυστυχώς μας τελείωσε.
          meaning: I’m afraid we’ve run out.
    order-ice-cream:
      intent: order_ice_cream
      target: Δύο μπάλες σε χωνάκι, παρακαλώ.
      english: Two scoops in a cone, please.
      responses:
        - target: Τι γεύσεις θέλετε;
          meaning: Which flavours would you like?
          answers:
            - target: Βανίλια και σοκολάτα.
              english: Vanilla and chocolate.
            - target: Φράουλα και λεμόνι.
              english: Strawberry and lemon.
            - target: Αυτές τις δύο.
              english: These two.
        - target: Έχουμε μόνο κυπελλάκι.
          meaning: We only have tubs.
  While you sit:
    wifi:
      intent: ask_wifi_password
      target: Ποιος είναι ο κωδικός για το ίντερνετ;
      english: What’s the Wi-Fi password?
      responses:
        - target: Τον γράφει στην απόδειξη.
          meaning: It’s on the receipt.
        - target: Δώστε μου να σας τον βάλω.
          meaning: Pass it here and I’ll enter it for you.
    socket:
      intent: ask_charge_phone
      target: Υπάρχει πρίζα να φορτίσω το κινητό;
      english: Is there a socket to charge my phone?
      responses:
        - target: Πίσω από τον καναπέ.
          meaning: Behind the sofa.
        - target: Αφήστε το στο μπαρ, αν θέλετε.
          meaning: Leave it at the bar if you like.
    backgammon:
      target: Μήπως έχετε τάβλι;
      english: Do you happen to have backgammon?
      responses:
        - target: Βέβαια, σας το φέρνω.
          meaning: Certainly, I’ll bring it over.
        - target: Μόνο τράπουλα.
          meaning: Only a pack of cards.
    chair:
      target: Να πάρω αυτή την καρέκλα;
      english: May I take this chair?
      responses:
        - target: Πάρτε την, ελεύθερη είναι.
          meaning: Take it, it’s free.
        - target: Συγγνώμη, περιμένω παρέα.
          meaning: Sorry, I’m waiting for friends.
    clear:
      speakerRole: staff
      target: Να τα πάρω αυτά;
      english: Shall I take these away?
      responses:
        - target: Ναι, ευχαριστούμε.
          meaning: Yes, thank you.
        - target: Όχι ακόμα, το πίνω.
          meaning: Not yet, I’m still drinking it.
    ask-warm-baby-bottle:
      intent: ask_warm_baby_bottle
      target: Μου ζεσταίνετε το μπιμπερό του μωρού;
      english: Could you warm up my baby’s bottle?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Θα σας φέρω ζεστό νερό.
          meaning: I’ll bring you some hot water.
  Problems:
    too-sweet:
      target: Τον ζήτησα σκέτο, αλλά έχει ζάχαρη.
      english: I asked for no sugar, but it’s sweetened.
      responses:
        - target: Συγγνώμη, σας φτιάχνω άλλον.
          meaning: Sorry, I’ll make you another.
        - target: Μάλλον μπέρδεψα τα ποτήρια.
          meaning: I must have mixed up the glasses.
    waiting:
      target: Μήπως ξεχάσατε τους καφέδες μας;
      english: Have you perhaps forgotten our coffees?
      responses:
        - target: Όχι, βγαίνουν τώρα.
          meaning: No, they’re coming out now.
        - target: Θυμίστε μου τι είχατε.
          meaning: Remind me what you ordered.
    spilt:
      target: Μου χύθηκε ο καφές, έχετε χαρτοπετσέτες;
      english: I’ve spilt my coffee. Do you have napkins?
      responses:
        - target: Δεν πειράζει, το σκουπίζω εγώ.
          meaning: Never mind, I’ll wipe it up.
        - target: Ορίστε. Καήκατε;
          meaning: Here. Did you scald yourself?
          answers:
            - target: Ναι, θέλω κρύο νερό.
              english: Yes, I need cold water.
            - target: Όχι, είμαι καλά.
              english: No, I’m fine.
    smoke:
      target: Μας ενοχλεί ο καπνός, να αλλάξουμε τραπέζι;
      english: The smoke is bothering us. May we change tables?
      responses:
        - target: Φυσικά, ελάτε από εδώ.
          meaning: Of course, come this way.
        - target: Μόλις αδειάσει κάποιο.
          meaning: As soon as one is free.
  Paying:
    pay:
      intent: ask_amount_owed
      target: Να σας πληρώσω;
      english: Can I pay you now?
      responses:
        - target: Ναι, εφτά ευρώ όλα μαζί.
          meaning: Yes, seven euros altogether.
        - target: Έρχομαι σε ένα λεπτό.
          meaning: I’ll be with you in a minute.
    shift:
      speakerRole: staff
      target: Αλλάζω βάρδια, μπορώ να πληρωθώ;
      english: My shift is ending. Could you settle up?
      responses:
        - target: Βεβαίως, πόσο είναι;
          meaning: Certainly, how much is it?
        - target: Ναι, φέρτε το μηχάνημα για την κάρτα.
          meaning: Yes, bring the card machine.
    my-treat:
      target: Τους καφέδες τους κερνάω εγώ.
      english: The coffees are on me.
      responses:
        - target: Δέκα ευρώ, λοιπόν.
          meaning: Ten euros, then.
        - target: Σας πρόλαβαν, είναι πληρωμένοι.
          meaning: Someone beat you to it. They’re paid for.
    keep-change:
      target: Κρατήστε τα ρέστα.
      english: Keep the change.
      responses:
        - target: Να είστε καλά!
          meaning: That’s kind of you!
        - target: Ευχαριστώ, καλή συνέχεια.
          meaning: Thanks, enjoy the rest of your day.
