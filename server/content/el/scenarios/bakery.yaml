note: >-
  A foúrnos sells bread, pies and usually coffee; a zacharoplasteío sells cakes and syrup pastries. Say “Kaliméra”, point, and let the staff
  handle the food. Biscuits and small sweets are sold by weight, and pies are best in the morning.
sections:
  At the counter:
    next:
      speakerRole: staff
      target: Ποιος έχει σειρά;
      english: Who’s next?
      responses:
        - target: Εγώ, καλημέρα.
          meaning: Me. Good morning.
        - target: Η κυρία ήταν πριν από μένα.
          meaning: The lady was before me.
    what-to-give:
      speakerRole: staff
      target: Τι να σας βάλω;
      english: What can I get you?
      responses:
        - target: Ένα από αυτά, παρακαλώ.
          meaning: One of those, please.
        - target: Ακόμα κοιτάζω.
          meaning: I’m still looking.
    just-baked:
      target: Τι βγήκε τώρα από τον φούρνο;
      english: What has just come out of the oven?
      responses:
        - target: Οι τυρόπιτες, καίνε ακόμα.
          meaning: The cheese pies. They’re still piping hot.
        - target: Σε δέκα λεπτά βγαίνει ψωμί.
          meaning: There’s bread coming out in ten minutes.
    called:
      target: Πώς το λένε αυτό εδώ;
      english: What is this one called?
      responses:
        - target: Σταφιδόψωμο.
          meaning: Raisin bread.
        - target: Πεϊνιρλί, με τυρί και μπέικον.
          meaning: Peinirli, a bread boat with cheese and bacon.
    sweet-savoury:
      target: Είναι γλυκό ή αλμυρό;
      english: Is it sweet or savoury?
      responses:
        - target: Γλυκό, με κρέμα.
          meaning: Sweet, with custard.
        - target: Αλμυρό, με φέτα.
          meaning: Savoury, with feta.
    ask-last-in-queue:
      intent: ask_last_in_queue
      target: Ποιος είναι τελευταίος στην ουρά;
      english: Who’s last in the queue?
      responses:
        - target: Εγώ.
          meaning: I am.
        - target: Περάστε, εγώ εξυπηρετούμαι.
          meaning: Go ahead, I’m being served.
  Bread:
    loaf:
      intent: order_loaf
      target: Ένα καρβέλι χωριάτικο, παρακαλώ.
      english: A country loaf, please.
      responses:
        - target: Του κιλού ή μισόκιλο;
          meaning: A kilo or a half-kilo one?
          answers:
            - target: Του κιλού.
              english: A kilo one.
            - target: Μισόκιλο.
              english: A half-kilo one.
        - target: Έμεινε μόνο φραντζόλα.
          meaning: There’s only a long white loaf left.
    wholemeal:
      target: Έχετε ψωμί ολικής;
      english: Do you have wholemeal bread?
      responses:
        - target: Ναι, και πολύσπορο.
          meaning: Yes, and multigrain.
        - target: Τελείωσε, αύριο πάλι.
          meaning: It’s sold out until tomorrow.
    sourdough:
      target: Ποιο ψωμί είναι με προζύμι;
      english: Which bread is sourdough?
      responses:
        - target: Το στρογγυλό, στο πάνω ράφι.
          meaning: The round one on the top shelf.
        - target: Σήμερα είναι όλα με μαγιά.
          meaning: Today they’re all made with yeast.
    slice:
      speakerRole: staff
      target: Να σας το κόψω φέτες;
      english: Shall I slice it for you?
      responses:
        - target: Ναι, λεπτές.
          meaning: Yes, thinly.
        - target: Όχι, αφήστε το ολόκληρο.
          meaning: No, leave it whole.
    half-loaf:
      target: Μπορώ να πάρω μισό;
      english: Can I buy half?
      responses:
        - target: Ναι, σας το κόβω.
          meaning: Yes, I’ll cut it for you.
        - target: Όχι, αλλά έχουμε μικρότερο.
          meaning: No, but we have a smaller one.
    koulouri:
      target: Δύο κουλούρια Θεσσαλονίκης.
      english: Two sesame bread rings.
      responses:
        - target: Απλά ή γεμιστά με τυρί;
          meaning: Plain or filled with cheese?
          answers:
            - target: Απλά.
              english: Plain.
            - target: Με τυρί.
              english: With cheese.
        - target: Μόνο ένα έμεινε.
          meaning: There’s only one left.
    rolls:
      intent: order_bread_rolls
      target: '{roll_count} για σάντουιτς.'
      english: '{roll_count} for sandwiches.'
      slots: {roll_count: roll_count}
      responses:
        - target: Λευκά ή μαύρα;
          meaning: White or brown?
          answers:
            - target: Λευκά.
              english: White.
            - target: Μαύρα.
              english: Brown.
        - target: Τα μαλακά ή τα τραγανά;
          meaning: The soft ones or the crusty ones?
          answers:
            - target: Τα μαλακά.
              english: The soft ones.
            - target: Τα τραγανά.
              english: The crusty ones.
    rusks:
      target: Ψάχνω κρίθινα παξιμάδια.
      english: I’m looking for barley rusks.
      responses:
        - target: Στα σακουλάκια, πίσω σας.
          meaning: In the little bags behind you.
        - target: Τα έχουμε χύμα, πόσα θέλετε;
          meaning: We sell them loose. How many do you want?
          answers:
            - target: '{weight}.'
              english: '{weight}.'
              slots: {weight: weight}
            - target: '{count}.'
              english: '{count}.'
              slots: {count: count=6}
    ask-slice-bread:
      intent: ask_slice_bread
      target: Μου το κόβετε σε φέτες;
      english: Could you slice it?
      responses:
        - target: Ναι, βεβαίως.
          meaning: Yes, certainly.
        - target: Είναι ζεστό ακόμα, δεν κόβεται.
          meaning: It’s still hot and won’t slice.
  Pies:
    cheese-pie:
      target: Μια τυρόπιτα, παρακαλώ.
      english: A cheese pie, please.
      responses:
        - target: Σφολιάτα ή κουρού;
          meaning: Puff pastry or shortcrust?
          answers:
            - target: Σφολιάτα.
              english: Puff pastry.
            - target: Κουρού.
              english: Shortcrust.
        - target: Σε πέντε λεπτά θα είναι έτοιμες.
          meaning: They’ll be ready in five minutes.
    spinach-pie:
      target: Ένα κομμάτι σπανακόπιτα.
      english: A piece of spinach pie.
      responses:
        - target: Με φέτα ή χωρίς;
          meaning: With or without feta?
          answers:
            - target: Με φέτα.
              english: With feta.
            - target: Χωρίς.
              english: Without.
        - target: Γωνία ή από τη μέση;
          meaning: A corner or from the middle?
          answers:
            - target: Γωνία.
              english: A corner.
            - target: Από τη μέση.
              english: From the middle.
    bougatsa:
      target: Μια μπουγάτσα με κρέμα.
      english: A custard filo pie.
      responses:
        - target: Άχνη και κανέλα;
          meaning: Icing sugar and cinnamon?
          answers:
            - target: Ναι, βάλτε.
              english: Yes, add some.
            - target: Όχι, χωρίς.
              english: No, without.
        - target: Έμεινε μόνο με τυρί.
          meaning: There’s only cheese left.
    filling:
      intent: ask_filling
      target: Τι γέμιση έχει αυτή η πίτα;
      english: What filling does this pie have?
      responses:
        - target: Πράσο και τυρί.
          meaning: Leek and cheese.
        - target: Κοτόπουλο με πιπεριές.
          meaning: Chicken with peppers.
    warm:
      speakerRole: staff
      target: Να τη ζεστάνω λίγο;
      english: Shall I warm it a little?
      responses:
        - target: Ναι, θα τη φάω τώρα.
          meaning: Yes, I’ll eat it now.
        - target: Όχι, είναι για αργότερα.
          meaning: No, it’s for later.
    cut:
      target: Την κόβετε στα δύο;
      english: Could you cut it in two?
      responses:
        - target: Ναι, σε δύο σακουλάκια;
          meaning: Yes, in two bags?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
        - target: Θα σας βάλω και πιρουνάκια.
          meaning: I’ll put in little forks too.
    sandwich:
      intent: ask_sandwiches
      target: Έχετε έτοιμα σάντουιτς;
      english: Do you have ready-made sandwiches?
      responses:
        - target: Στο ψυγείο, αριστερά.
          meaning: In the fridge, on the left.
        - target: Σας φτιάχνω ένα τώρα.
          meaning: I’ll make you one now.
    order-croissant:
      intent: order_croissant
      target: Ένα κρουασάν, παρακαλώ.
      english: A croissant, please.
      responses:
        - target: Βουτύρου ή σοκολάτας;
          meaning: Butter or chocolate?
          answers:
            - target: Βουτύρου.
              english: Butter.
            - target: Σοκολάτας.
              english: Chocolate.
        - target: Δυστυχώς μας τελείωσε.
          meaning: I’m afraid we’ve run out.
    ask-heat-up:
      intent: ask_heat_up
      target: Μου το ζεσταίνετε;
      english: Could you heat it up?
      responses:
        - target: Ναι, σε ένα λεπτό.
          meaning: Yes, in a minute.
        - target: Είναι ήδη ζεστό.
          meaning: It’s already warm.
  Sweets:
    biscuits:
      target: '{weight} κουλουράκια, παρακαλώ.'
      english: '{weight} of biscuits, please.'
      slots: {weight: weight=quarter_of_a_kilo}
      responses:
        - target: Πορτοκαλιού ή κανέλας;
          meaning: Orange or cinnamon?
          answers:
            - target: Πορτοκαλιού.
              english: Orange.
            - target: Κανέλας.
              english: Cinnamon.
        - target: Βγήκε λίγο παραπάνω, πειράζει;
          meaning: It’s slightly over. Is that all right?
          answers:
            - target: Δεν πειράζει.
              english: That’s all right.
            - target: Βγάλτε λίγο.
              english: Take a little off.
    baklava:
      answerInput: price
      target: Πόσο πάει το κιλό ο μπακλαβάς;
      english: How much is the baklava per kilo?
      responses:
        - target: Δεκαοχτώ ευρώ.
          meaning: Eighteen euros.
        - target: Τον δίνουμε με το κομμάτι.
          meaning: We sell it by the piece.
    galaktoboureko:
      target: Το γαλακτομπούρεκο είναι σημερινό;
      english: Was the custard syrup pie made today?
      responses:
        - target: Πρωινό, ακόμα χλιαρό.
          meaning: This morning. It’s still warm.
        - target: Χθεσινό. Το φρέσκο βγαίνει το μεσημέρι.
          meaning: Yesterday. The fresh one comes out at midday.
    mixed-box:
      target: Μου φτιάχνετε ένα κουτί με διάφορα;
      english: Could you make me up a mixed box?
      responses:
        - target: Για πόσα άτομα;
          meaning: For how many people?
          answers:
            - target: Για {person_count}.
              english: For {person_count}.
              slots: {person_count: person_count}
            - target: Μόνο για μένα.
              english: Just for me.
        - target: Δείξτε μου ποια θέλετε.
          meaning: Show me which you want.
    gift:
      speakerRole: staff
      target: Είναι για δώρο;
      english: Is it a present?
      responses:
        - target: Ναι, βάλτε μια κορδέλα.
          meaning: Yes, put a ribbon on it.
        - target: Όχι, για εμάς.
          meaning: No, it’s for us.
    no-syrup:
      target: Έχετε κάτι χωρίς σιρόπι;
      english: Do you have something without syrup?
      responses:
        - target: Μηλόπιτα ή ρυζόγαλο.
          meaning: Apple pie or rice pudding.
        - target: Δοκιμάστε το κέικ.
          meaning: Try the cake.
    tsoureki:
      target: Θα ήθελα ένα μικρό τσουρέκι.
      english: I’d like a small sweet plaited loaf.
      responses:
        - target: Σκέτο ή με σοκολάτα;
          meaning: Plain or with chocolate?
          answers:
            - target: Σκέτο.
              english: Plain.
            - target: Με σοκολάτα.
              english: With chocolate.
        - target: Φτιάχνουμε μόνο το Σάββατο.
          meaning: We only make them on Saturdays.
    cake:
      target: Μπορώ να παραγγείλω τούρτα γενεθλίων;
      english: Can I order a birthday cake?
      responses:
        - target: Για πότε τη θέλετε;
          meaning: When do you want it for?
          answers:
            - target: '{for_day}.'
              english: '{for_day}.'
              slots: {for_day: for_day}
            - target: Για απόψε.
              english: For tonight.
        - target: Έχουμε και έτοιμες στο ψυγείο.
          meaning: We have ready-made ones in the fridge too.
    taste:
      target: Μπορώ να δοκιμάσω ένα;
      english: May I try one?
      responses:
        - target: Βέβαια, πάρτε.
          meaning: Certainly, take one.
        - target: Αυτά είναι συσκευασμένα, δυστυχώς.
          meaning: Those are pre-packed, I’m afraid.
    keeps:
      answerInput: number
      target: Πόσες μέρες κρατάνε;
      english: How many days do they keep?
      responses:
        - target: Μια εβδομάδα, σε κλειστό κουτί.
          meaning: A week, in a closed box.
        - target: Δύο μέρες, στο ψυγείο.
          meaning: Two days, in the fridge.
    order-cake-slice:
      intent: order_cake_slice
      target: Ένα κομμάτι από εκείνο το γλυκό, παρακαλώ.
      english: A slice of that cake, please.
      responses:
        - target: Από αυτό;
          meaning: This one?
          answers:
            - target: Ναι, αυτό.
              english: Yes, that one.
            - target: Όχι, το άλλο.
              english: No, the other one.
        - target: Το δίνουμε μόνο ολόκληρο.
          meaning: We only sell it whole.
  Dietary needs:
    nuts:
      dietaryRestriction: tree_nuts
      target: Έχει ξηρούς καρπούς αυτό το γλυκό, έστω και ίχνη;
      english: Does this sweet contain nuts, even traces?
      responses:
        - target: Δεν έχει καθόλου ξηρούς καρπούς, ούτε ίχνη.
          meaning: It has no nuts at all, not even traces.
          suitability: unknown
        - target: Έχει καρύδια και αμύγδαλα.
          meaning: It contains walnuts and almonds.
          suitability: unsuitable
        - target: Δεν ξέρω, δεν το φτιάχνουμε εμείς.
          meaning: I don’t know. We don’t make it ourselves.
          suitability: unknown
    gluten:
      dietaryRestriction: coeliac
      target: Έχετε κάτι συσκευασμένο χωρίς γλουτένη;
      english: Do you have anything packaged and gluten-free?
      responses:
        - target: Αυτά είναι σφραγισμένα και χωρίς γλουτένη.
          meaning: These are sealed and gluten-free.
          suitability: unknown
        - target: Όλα εδώ έχουν αλεύρι σίτου.
          meaning: Everything here contains wheat flour.
          suitability: unsuitable
        - target: Δεν ξέρω, να δούμε την ετικέτα.
          meaning: I don’t know. Let’s check the label.
          suitability: unknown
    vegan:
      dietaryRestriction: vegan
      target: Αυτό είναι χωρίς γαλακτοκομικά, αυγά, μέλι ή άλλα ζωικά προϊόντα;
      english: Is this free of dairy, eggs, honey and other animal products?
      responses:
        - target: Είναι εντελώς φυτικό.
          meaning: It’s entirely plant-based.
          suitability: unknown
        - target: Έχει βούτυρο στο φύλλο.
          meaning: There’s butter in the pastry.
          suitability: unsuitable
        - target: Δεν ξέρω, θα ρωτήσω τον φούρναρη.
          meaning: I don’t know. I’ll ask the baker.
          suitability: unknown
  Paying:
    anything-else:
      speakerRole: staff
      target: Θέλετε κάτι άλλο;
      english: Would you like anything else?
      responses:
        - target: Αυτά, ευχαριστώ.
          meaning: That’s all, thanks.
        - target: Και ένα νεράκι.
          meaning: And a small water.
    coffee:
      target: Φτιάχνετε και καφέ;
      english: Do you make coffee as well?
      responses:
        - target: Ναι, στον διπλανό πάγκο.
          meaning: Yes, at the next counter.
        - target: Όχι, έχει καφετέρια απέναντι.
          meaning: No, there’s a café opposite.
    total:
      answerInput: price
      target: Πόσο κάνουν όλα μαζί;
      english: How much is it altogether?
      responses:
        - target: Τέσσερα και είκοσι.
          meaning: Four euros twenty.
        - target: Μισό λεπτό να τα ζυγίσω.
          meaning: Just a moment while I weigh them.
    small-change:
      speakerRole: staff
      target: Μήπως έχετε ψιλά;
      english: Do you have any small change?
      responses:
        - target: Ναι, ορίστε ακριβώς.
          meaning: Yes, here’s the exact amount.
        - target: Όχι, μόνο εικοσάρικο.
          meaning: No, only a twenty.
    small-card:
      target: Δέχεστε κάρτα για τόσο μικρό ποσό;
      english: Do you take cards for such a small amount?
      responses:
        - target: Κανένα πρόβλημα.
          meaning: No problem.
        - target: Δεν έχει σήμα το μηχάνημα τώρα.
          meaning: The machine has no signal just now.
    napkin:
      target: Μου βάζετε και μια χαρτοπετσέτα;
      english: Could you put in a napkin too?
      responses:
        - target: Σας έβαλα στη σακούλα.
          meaning: I’ve put some in the bag.
        - target: Πάρτε από τον πάγκο.
          meaning: Take some from the counter.
    opening:
      answerInput: time
      target: Τι ώρα ανοίγετε το πρωί;
      english: What time do you open in the morning?
      responses:
        - target: Από τις έξι είμαστε εδώ.
          meaning: We’re here from six.
        - target: Στις εφτά, εκτός Κυριακής.
          meaning: At seven, except on Sundays.
    put-aside:
      target: Μου κρατάτε δύο για αύριο;
      english: Could you keep me two for tomorrow?
      responses:
        - target: Ναι, ελάτε πριν τις έντεκα.
          meaning: Yes, come before eleven.
        - target: Δεν χρειάζεται, βγάζουμε συνέχεια.
          meaning: No need. We bake all the time.
    finish-order:
      intent: finish_order
      target: Αυτά, ευχαριστώ.
      english: That’s all, thank you.
      responses:
        - target: Περάστε στο ταμείο.
          meaning: Go to the till.
        - target: Θέλετε σακούλα;
          meaning: Do you want a bag?
          answers:
            - target: Ναι, παρακαλώ.
              english: Yes, please.
            - target: Όχι, ευχαριστώ.
              english: No, thank you.
