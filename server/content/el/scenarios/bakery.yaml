note: >-
  A foúrnos sells bread, pies and usually coffee; a zacharoplasteío sells cakes and syrup
  pastries. Say “Kaliméra”, point, and let the staff handle the food. Biscuits and small sweets
  are sold by weight, and pies are best in the morning.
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
  Bread:
    loaf:
      target: Ένα καρβέλι χωριάτικο, παρακαλώ.
      english: A country loaf, please.
      responses:
        - target: Του κιλού ή μισόκιλο;
          meaning: A kilo or a half-kilo one?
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
        - target: Μόνο ένα έμεινε.
          meaning: There’s only one left.
    rolls:
      target: Τέσσερα ψωμάκια για σάντουιτς.
      english: Four rolls for sandwiches.
      responses:
        - target: Λευκά ή μαύρα;
          meaning: White or brown?
        - target: Τα μαλακά ή τα τραγανά;
          meaning: The soft ones or the crusty ones?
    rusks:
      target: Ψάχνω κρίθινα παξιμάδια.
      english: I’m looking for barley rusks.
      responses:
        - target: Στα σακουλάκια, πίσω σας.
          meaning: In the little bags behind you.
        - target: Τα έχουμε χύμα, πόσα θέλετε;
          meaning: We sell them loose. How many do you want?
  Pies:
    cheese-pie:
      target: Μια τυρόπιτα, παρακαλώ.
      english: A cheese pie, please.
      responses:
        - target: Σφολιάτα ή κουρού;
          meaning: Puff pastry or shortcrust?
        - target: Σε πέντε λεπτά θα είναι έτοιμες.
          meaning: They’ll be ready in five minutes.
    spinach-pie:
      target: Ένα κομμάτι σπανακόπιτα.
      english: A piece of spinach pie.
      responses:
        - target: Με φέτα ή χωρίς;
          meaning: With or without feta?
        - target: Γωνία ή από τη μέση;
          meaning: A corner or from the middle?
    bougatsa:
      target: Μια μπουγάτσα με κρέμα.
      english: A custard filo pie.
      responses:
        - target: Άχνη και κανέλα;
          meaning: Icing sugar and cinnamon?
        - target: Έμεινε μόνο με τυρί.
          meaning: There’s only cheese left.
    filling:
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
        - target: Θα σας βάλω και πιρουνάκια.
          meaning: I’ll put in little forks too.
    sandwich:
      target: Έχετε έτοιμα σάντουιτς;
      english: Do you have ready-made sandwiches?
      responses:
        - target: Στο ψυγείο, αριστερά.
          meaning: In the fridge, on the left.
        - target: Σας φτιάχνω ένα τώρα.
          meaning: I’ll make you one now.
  Sweets:
    biscuits:
      target: Ένα τέταρτο κουλουράκια, παρακαλώ.
      english: A quarter of a kilo of biscuits, please.
      responses:
        - target: Πορτοκαλιού ή κανέλας;
          meaning: Orange or cinnamon?
        - target: Βγήκε λίγο παραπάνω, πειράζει;
          meaning: It’s slightly over. Is that all right?
    baklava:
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
        - target: Φτιάχνουμε μόνο το Σάββατο.
          meaning: We only make them on Saturdays.
    cake:
      target: Μπορώ να παραγγείλω τούρτα γενεθλίων;
      english: Can I order a birthday cake?
      responses:
        - target: Για πότε τη θέλετε;
          meaning: When do you want it for?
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
      target: Πόσες μέρες κρατάνε;
      english: How many days do they keep?
      responses:
        - target: Μια εβδομάδα, σε κλειστό κουτί.
          meaning: A week, in a closed box.
        - target: Δύο μέρες, στο ψυγείο.
          meaning: Two days, in the fridge.
  Dietary needs:
    nuts:
      dietaryRestriction: tree_nuts
      target: Έχει ξηρούς καρπούς αυτό το γλυκό;
      english: Does this sweet contain nuts?
      responses:
        - target: Δεν έχει καθόλου ξηρούς καρπούς.
          meaning: It has no nuts at all.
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
