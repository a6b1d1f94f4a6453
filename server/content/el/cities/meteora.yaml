name: Meteora
localName: Μετέωρα
countryCode: GR
position: [39.713, 21.63]
radiusKm: 8
venues:
  great-meteoron:
    name: Great Meteoron Monastery
    localName: Μονή Μεγάλου Μετεώρου
    kind: Monastery
    scenario: place_of_worship
    position: [39.7263, 21.6264]
    matchRadiusM: 130
    note: >-
      The largest and highest monastery is reached by about three hundred steps. Men need long trousers, women a skirt below the knee, and
      everyone covered shoulders. Each monastery closes on a different day, and cash is safest.
    phrases:
      borrow-cover-up:
        target: Έχετε κάποια φούστα να βάλω για να μπω;
        english: Do you have a skirt I can put on to go in?
        responses:
          - target: Ναι, εδώ στην είσοδο. Και οι ώμοι καλυμμένοι.
            meaning: Yes, here at the entrance. Shoulders covered too.
          - target: Μπορείτε να αγοράσετε μία εδώ.
            meaning: You can buy one here.
      kitchen:
        target: Πού είναι η παλιά κουζίνα της μονής;
        english: Where is the monastery’s old kitchen?
        responses:
          - target: Δίπλα στην τράπεζα των μοναχών.
            meaning: Next to the monks’ refectory.
          - target: Μετά την εκκλησία, με τα χάλκινα καζάνια.
            meaning: Past the church, with the copper cauldrons.
      cable:
        target: Το βαγονάκι παίρνει επισκέπτες;
        english: Does the little cable car take visitors?
        responses:
          - target: Όχι, είναι για τους μοναχούς και τα εφόδια.
            meaning: No, it’s for the monks and supplies.
          - target: Όχι, μόνο από τα σκαλιά.
            meaning: No, it’s the steps only.
      ossuary:
        isSmallTalk: true
        target: Ποιων είναι τα κρανία στο οστεοφυλάκιο;
        english: Whose are the skulls in the ossuary?
        responses:
          - target: Των μοναχών που έζησαν εδώ.
            meaning: The monks who lived here.
          - target: Παλιών πατέρων της μονής.
            meaning: Former fathers of the monastery.
      founder:
        isSmallTalk: true
        target: Πώς ανέβηκε πρώτος ο Όσιος Αθανάσιος;
        english: How did Saint Athanasios first get up here?
        responses:
          - target: Με σκάλες και σκοινιά.
            meaning: With ladders and ropes.
          - target: Ο θρύλος λέει πάνω σε αετό.
            meaning: Legend says on an eagle.
  varlaam:
    name: Varlaam Monastery
    localName: Μονή Βαρλαάμ
    kind: Monastery
    scenario: place_of_worship
    position: [39.725, 21.63]
    matchRadiusM: 120
    note: >-
      Varlaam keeps the winch tower from which monks were once hauled up in a net. Cover shoulders and knees before the bridge, with a skirt
      for women, and have cash for the entrance. Put your camera away in the frescoed church.
    phrases:
      closing-time:
        target: Προλαβαίνουμε να δούμε το μοναστήρι πριν κλείσει;
        english: Do we have time to see the monastery before it closes?
        responses:
          - target: Ναι, αλλά δείτε πρώτα την εκκλησία.
            meaning: Yes, but see the church first.
          - target: Δυστυχώς κλείνουμε. Ελάτε αύριο το πρωί.
            meaning: I’m afraid we’re closing. Come tomorrow morning.
      net:
        isSmallTalk: true
        target: Χρησιμοποιείτε ακόμα το δίχτυ;
        english: Do you still use the net?
        responses:
          - target: Μόνο για φορτία, με μοτέρ.
            meaning: Only for loads, with a motor.
          - target: Όχι για ανθρώπους πια.
            meaning: Not for people any more.
      barrel:
        isSmallTalk: true
        answerInput: number
        target: Πόσο χωράει το τεράστιο βαρέλι;
        english: How much does the enormous barrel hold?
        responses:
          - target: Δώδεκα χιλιάδες λίτρα.
            meaning: Twelve thousand litres.
          - target: Δώδεκα τόνους νερό της βροχής.
            meaning: Twelve tonnes of rainwater.
      rope:
        isSmallTalk: true
        target: Κάθε πότε άλλαζαν το σκοινί;
        english: How often did they change the rope?
        responses:
          - target: Όποτε κοβόταν, λέει το αστείο.
            meaning: Whenever it broke, as the joke goes.
          - target: Όταν το ήθελε ο Θεός!
            meaning: When God willed it!
      painter:
        isSmallTalk: true
        target: Ποιος αγιογράφησε το καθολικό του Βαρλαάμ;
        english: Who painted Varlaam’s main church?
        responses:
          - target: Ο Φράγκος Κατελάνος, κυρίως.
            meaning: Mainly Frangos Katelanos.
          - target: Ζωγράφοι από τη Θήβα.
            meaning: Painters from Thebes.
  roussanou:
    name: Roussanou Monastery
    localName: Μονή Ρουσάνου
    kind: Convent
    scenario: place_of_worship
    position: [39.7215, 21.632]
    matchRadiusM: 100
    note: >-
      This convent covers the whole top of a slender rock. It can be reached from the road below or by a path from above. The rooms are
      small, so wait for groups to leave.
    phrases:
      bridge:
        target: Φοβάμαι τα ύψη, είναι στενή η γέφυρα;
        english: I’m afraid of heights. Is the bridge narrow?
        responses:
          - target: Είναι μικρή και έχει κάγκελα.
            meaning: It’s short and has railings.
          - target: Λίγο, κοιτάτε μόνο μπροστά.
            meaning: A bit. Just look ahead.
      viewpoint:
        target: Το πάνω μονοπάτι βγάζει στο σημείο με τη θέα;
        english: Does the upper path lead to the viewpoint?
        responses:
          - target: Ναι, στον δρόμο και μετά λίγο ακόμα.
            meaning: Yes, to the road and then a little further.
          - target: Ναι, δέκα λεπτά μέσα από το δάσος.
            meaning: Yes, ten minutes through the wood.
      barbara:
        isSmallTalk: true
        target: Είναι αφιερωμένη στην Αγία Βαρβάρα η μονή;
        english: Is the convent dedicated to Saint Barbara?
        responses:
          - target: Την τιμούμε ιδιαίτερα, ναι.
            meaning: We honour her especially, yes.
          - target: Ο ναός είναι της Μεταμόρφωσης.
            meaning: The church is of the Transfiguration.
      honey:
        isSmallTalk: true
        target: Το μέλι το βγάζουν οι αδελφές;
        english: Do the sisters produce the honey?
        responses:
          - target: Ναι, από τα μελίσσια μας.
            meaning: Yes, from our hives.
          - target: Ναι, θα το βρείτε στο πωλητήριο.
            meaning: Yes, you’ll find it in the shop.
  saint-stephen:
    name: Saint Stephen’s Monastery
    localName: Μονή Αγίου Στεφάνου
    englishName: Agios Stefanos Monastery
    kind: Convent
    scenario: place_of_worship
    position: [39.7087, 21.639]
    matchRadiusM: 130
    note: >-
      A level bridge makes this convent the easiest in Meteora to visit. It usually closes for a break in the middle of the day. Address a
      nun as “Adelfí”, sister.
    phrases:
      no-steps:
        target: Μπορούμε να μπούμε στον Άγιο Στέφανο χωρίς να ανέβουμε σκαλιά;
        english: Can we enter Saint Stephen’s without climbing steps?
        responses:
          - target: Ναι, από τη γέφυρα.
            meaning: Yes, over the bridge.
          - target: Ναι, μόνο μέσα έχει μερικά.
            meaning: Yes, there are just a few inside.
      break:
        answerInput: time
        target: Αδελφή, τι ώρα ξανανοίγετε το απόγευμα;
        english: Sister, what time do you reopen in the afternoon?
        responses:
          - target: Στις τρεισήμισι, παιδί μου.
            meaning: At half past three, my child.
          - target: Σήμερα δεν θα ανοίξουμε ξανά.
            meaning: We won’t be reopening today.
      relic:
        isSmallTalk: true
        target: Εδώ φυλάτε την κάρα του Αγίου Χαραλάμπους;
        english: Do you keep the skull of Saint Charalambos here?
        responses:
          - target: Ναι, στον μεγάλο ναό.
            meaning: Yes, in the large church.
          - target: Ναι, μπορείτε να προσκυνήσετε.
            meaning: Yes, you may venerate it.
      river:
        isSmallTalk: true
        target: Ποιο ποτάμι φαίνεται στον κάμπο;
        english: Which river is that on the plain?
        responses:
          - target: Ο Πηνειός.
            meaning: The Pineios.
          - target: Ο Πηνειός, και πίσω η Πίνδος.
            meaning: The Pineios, with the Pindus behind.
  holy-trinity:
    name: Holy Trinity Monastery
    localName: Μονή Αγίας Τριάδος
    englishName: Agia Triada Monastery
    kind: Monastery
    scenario: place_of_worship
    position: [39.7133, 21.6355]
    matchRadiusM: 140
    note: >-
      The most isolated monastery means a walk down and then a climb up steps cut in the rock. Check its closing day before you start, and
      bring water, cash and clothes that cover shoulders and knees. Greet a monk with “Evlogíte”, a request for his blessing.
    phrases:
      path:
        target: Πού αρχίζει το καλντερίμι για την Καλαμπάκα;
        english: Where does the cobbled path to Kalambaka begin?
        responses:
          - target: Στη βάση της σκάλας.
            meaning: At the foot of the steps.
          - target: Κάτω, θέλει σαράντα λεπτά.
            meaning: Down below. It takes forty minutes.
      cross:
        target: Μπορούμε να πάμε ως τον άσπρο σταυρό;
        english: Can we go as far as the white cross?
        responses:
          - target: Ναι, προσοχή, δεν έχει παντού κάγκελα.
            meaning: Yes, but take care. It isn’t all fenced.
          - target: Όχι όταν είναι βρεγμένα.
            meaning: Not when it’s wet.
      bond:
        isSmallTalk: true
        target: Εδώ γυρίστηκε η ταινία του Τζέιμς Μποντ;
        english: Was the James Bond film shot here?
        responses:
          - target: Ναι, απέξω, στον βράχο.
            meaning: Yes, outside on the rock.
          - target: Ναι, αλλά όχι μέσα στη μονή.
            meaning: Yes, but not inside the monastery.
      chapel:
        isSmallTalk: true
        target: Το στρογγυλό παρεκκλήσι είναι σκαμμένο στον βράχο;
        english: Is the round chapel carved out of the rock?
        responses:
          - target: Ναι, είναι του Προδρόμου.
            meaning: Yes, it’s John the Baptist’s.
          - target: Ναι, μπείτε ένας ένας.
            meaning: Yes, go in one at a time.
  saint-nicholas:
    name: Saint Nicholas Anapafsas Monastery
    localName: Μονή Αγίου Νικολάου Αναπαυσά
    kind: Monastery
    scenario: place_of_worship
    position: [39.7238, 21.6247]
    matchRadiusM: 110
    note: >-
      The first monastery after Kastraki is stacked on a very small rock. Only a few people fit in the church, so wait on the stair until
      others come out. Cover shoulders and knees, and keep bags away from Theophanes’s frescoes of 1527.
    phrases:
      kastraki:
        target: Μπορώ να γυρίσω με τα πόδια στο Καστράκι;
        english: Can I walk back to Kastraki?
        responses:
          - target: Ναι, είκοσι λεπτά κατηφόρα.
            meaning: Yes, twenty minutes downhill.
          - target: Ναι, προσέχετε τα πούλμαν.
            meaning: Yes, watch out for the coaches.
      adam:
        target: Πού είναι ο Αδάμ που ονομάζει τα ζώα;
        english: Where is Adam naming the animals?
        responses:
          - target: Στον νάρθηκα, χαμηλά.
            meaning: In the narthex, low down.
          - target: Πίσω σας, δείτε και τον δράκο.
            meaning: Behind you. See the dragon too.
      theophanes:
        isSmallTalk: true
        target: Έχει υπογράψει ο Θεοφάνης τις τοιχογραφίες;
        english: Did Theophanes sign the frescoes?
        responses:
          - target: Ναι, στην επιγραφή πάνω από την πόρτα.
            meaning: Yes, in the inscription over the door.
          - target: Ναι, είναι το πρώτο γνωστό έργο του.
            meaning: Yes, it’s his first known work.
      name:
        isSmallTalk: true
        target: Τι σημαίνει Αναπαυσάς;
        english: What does Anapafsas mean?
        responses:
          - target: Ίσως από την ανάπαυση των οδοιπόρων.
            meaning: Perhaps from the rest that travellers took.
          - target: Μάλλον ήταν το όνομα ενός κτήτορα.
            meaning: It was probably a founder’s name.
  dormition:
    name: Church of the Dormition, Kalambaka
    localName: Ναός Κοιμήσεως της Θεοτόκου
    kind: Church
    scenario: place_of_worship
    position: [39.7103, 21.6283]
    matchRadiusM: 110
    note: >-
      This Byzantine basilica at the top of Kalambaka is older than the monasteries. Ask for the “Kímisi”, and bring coins for the entrance.
      Dress as you would for the monasteries, and do not climb the marble pulpit in the middle of the nave.
    phrases:
      visit-now:
        target: Μπορούμε να δούμε τον ναό τώρα ή έχει λειτουργία;
        english: Can we see the church now, or is there a service?
        responses:
          - target: Περάστε. Εισιτήριο θα βγάλετε εδώ.
            meaning: Come in. You get your ticket here.
          - target: Τελειώνει σε λίγο. Περιμένετε έξω.
            meaning: It finishes shortly. Wait outside.
      pulpit:
        isSmallTalk: true
        target: Γιατί είναι ο άμβωνας στη μέση του ναού;
        english: Why is the pulpit in the middle of the church?
        responses:
          - target: Έτσι ήταν στις πρώτες εκκλησίες.
            meaning: That’s how it was in the early churches.
          - target: Είναι παλιό έθιμο, σπάνια σώζεται.
            meaning: It’s an old custom that rarely survives.
      stones:
        isSmallTalk: true
        target: Είναι αρχαίες οι σκαλιστές πέτρες στον τοίχο;
        english: Are the carved stones in the wall ancient?
        responses:
          - target: Ναι, από την αρχαία πόλη.
            meaning: Yes, from the ancient town.
          - target: Λένε ότι ήταν από ναό του Απόλλωνα.
            meaning: They say they came from a temple of Apollo.
      floor:
        isSmallTalk: true
        target: Υπάρχει ψηφιδωτό κάτω από το δάπεδο;
        english: Is there a mosaic under the floor?
        responses:
          - target: Ναι, από παλιότερη εκκλησία.
            meaning: Yes, from an earlier church.
          - target: Ναι, προς το ιερό.
            meaning: Yes, towards the sanctuary.
      older:
        isSmallTalk: true
        target: Η εκκλησία είναι παλιότερη από τα μοναστήρια;
        english: Is the church older than the monasteries?
        responses:
          - target: Ναι, χτίστηκε αιώνες πριν.
            meaning: Yes, it was built centuries earlier.
          - target: Βέβαια, ήταν η έδρα του επισκόπου.
            meaning: Certainly. It was the bishop’s seat.
  mushroom-museum:
    name: Natural History and Mushroom Museum
    localName: Μουσείο Φυσικής Ιστορίας Μετεώρων και Μουσείο Μανιταριών
    scenario: museum
    position: [39.703, 21.6335]
    matchRadiusM: 250
    note: >-
      This private museum in Kalambaka shows birds and mammals below and model fungi above. Ask at the shop about a tasting, as mushrooms
      even go into a sweet here. For a truffle hunt, ask for “kynígi troúfas” and book ahead.
    phrases:
      truffles:
        target: Πώς κλείνω θέση στο κυνήγι τρούφας;
        english: How do I book the truffle hunt?
        responses:
          - target: Εδώ, για ποια μέρα;
            meaning: Here. For which day?
          - target: Τηλεφωνήστε μας μία μέρα πριν.
            meaning: Phone us the day before.
      models:
        isSmallTalk: true
        target: Είναι αληθινά τα μανιτάρια στις βιτρίνες;
        english: Are the mushrooms in the cases real?
        responses:
          - target: Όχι, είναι χειροποίητα ομοιώματα.
            meaning: No, they’re handmade models.
          - target: Γλυπτά είναι, τα αληθινά χαλάνε.
            meaning: They’re sculpted. Real ones rot.
      sweet:
        isSmallTalk: true
        target: Υπάρχει πράγματι γλυκό από μανιτάρι;
        english: Is there really a sweet made from mushrooms?
        responses:
          - target: Ναι, δοκιμάστε στο πωλητήριο.
            meaning: Yes, try it in the shop.
          - target: Και γλυκό και λικέρ!
            meaning: A sweet and a liqueur too!
      vulture:
        isSmallTalk: true
        target: Ζει ακόμα ο ασπροπάρης στα Μετέωρα;
        english: Does the Egyptian vulture still live at Meteora?
        responses:
          - target: Δυστυχώς σχεδόν χάθηκε.
            meaning: Sadly it has almost vanished.
          - target: Παλιά ήταν δεκάδες ζευγάρια.
            meaning: There used to be dozens of pairs.
  kalambaka-bus:
    name: Kalambaka Bus Station
    localName: ΚΤΕΛ Καλαμπάκας
    kind: Bus Station
    scenario: metro_bus
    position: [39.7055, 21.625]
    matchRadiusM: 130
    note: >-
      Long-distance journeys usually involve a change at Trikala. In season a local bus circles the monasteries. Ask here about rail
      replacement coaches too.
    phrases:
      monasteries:
        target: Σε ποια μοναστήρια σταματάει το τοπικό;
        english: Which monasteries does the local bus stop at?
        responses:
          - target: Σε όλα, με τη σειρά.
            meaning: All of them, in turn.
          - target: Τον χειμώνα δεν ανεβαίνει.
            meaning: It doesn’t go up in winter.
      closed:
        target: Ποια μονή είναι κλειστή σήμερα;
        english: Which monastery is closed today?
        responses:
          - target: Δείτε τον πίνακα, αλλάζει κάθε μέρα.
            meaning: See the board. It’s different each day.
          - target: Το Μεγάλο Μετέωρο, τα άλλα είναι ανοιχτά.
            meaning: Great Meteoron. The others are open.
      trikala:
        target: Για Αθήνα αλλάζω στα Τρίκαλα;
        english: For Athens, do I change at Trikala?
        responses:
          - target: Ναι, περιμένει η ανταπόκριση.
            meaning: Yes, the connection waits.
          - target: Ναι, πάρτε και τη βαλίτσα σας.
            meaning: Yes, and take your case with you.
      ioannina:
        target: Το λεωφορείο για Γιάννενα περνάει από το Μέτσοβο;
        english: Does the Ioannina coach go through Metsovo?
        responses:
          - target: Σταματάει στη διασταύρωση.
            meaning: It stops at the junction.
          - target: Ρωτήστε τον οδηγό, δεν μπαίνουν όλα.
            meaning: Ask the driver. Not all go in.
