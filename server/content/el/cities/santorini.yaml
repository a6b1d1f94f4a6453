name: Santorini
localName: Σαντορίνη
countryCode: GR
position: [36.405, 25.435]
radiusKm: 14
venues:
  akrotiri:
    name: Akrotiri Archaeological Site
    localName: Αρχαιολογικός Χώρος Ακρωτηρίου
    scenario: archaeological_site
    position: [36.3514, 25.4036]
    matchRadiusM: 150
    note: >-
      A Bronze Age town buried by the volcano lies under a modern roof. You follow raised walkways, and labels are few, so a guide helps.
      The frescoes are in Fira and Athens.
    phrases:
      find-guide:
        target: Υπάρχει ξεναγός στα αγγλικά για την ανασκαφή;
        english: Is there an English-speaking guide for the excavation?
        responses:
          - target: Ρωτήστε στην είσοδο. Πληρώνεται ξεχωριστά.
            meaning: Ask at the entrance. It’s paid for separately.
          - target: Μόλις ξεκίνησε μία ομάδα. Περιμένετε την επόμενη.
            meaning: A group has just set off. Wait for the next.
      west-house:
        target: Ποια είναι η Δυτική Οικία;
        english: Which is the West House?
        responses:
          - target: Αυτή στην τριγωνική πλατεία.
            meaning: The one on the triangular square.
          - target: Το διώροφο με το μεγάλο παράθυρο.
            meaning: The two-storey one with the big window.
      red-beach:
        target: Μπορώ να πάω με τα πόδια ως την Κόκκινη Παραλία;
        english: Can I walk to the Red Beach?
        responses:
          - target: Ως το σημείο με τη θέα, δέκα λεπτά.
            meaning: To the viewpoint, ten minutes.
          - target: Μην κατεβείτε, πέφτουν βράχια.
            meaning: Don’t go down. Rocks fall there.
      bodies:
        isSmallTalk: true
        target: Βρέθηκαν σκελετοί, όπως στην Πομπηία;
        english: Were skeletons found, as at Pompeii?
        responses:
          - target: Όχι, είχαν προλάβει να φύγουν.
            meaning: No, they’d managed to leave.
          - target: Κανένας ως τώρα.
            meaning: None so far.
      eruption:
        isSmallTalk: true
        target: Πότε σκέπασε η τέφρα την πόλη;
        english: When did the ash cover the town?
        responses:
          - target: Γύρω στο χίλια εξακόσια προ Χριστού.
            meaning: Around 1600 BC.
          - target: Πριν από τρεισήμισι χιλιάδες χρόνια.
            meaning: Three and a half thousand years ago.
      atlantis:
        isSmallTalk: true
        target: Έχει σχέση με την Ατλαντίδα;
        english: Is it connected with Atlantis?
        responses:
          - target: Ωραία ιστορία, αλλά χωρίς αποδείξεις.
            meaning: A nice story, but there’s no proof.
          - target: Όλοι αυτό ρωτάνε!
            meaning: Everyone asks that!
  prehistoric-thera:
    name: Museum of Prehistoric Thera
    localName: Μουσείο Προϊστορικής Θήρας
    scenario: museum
    position: [36.4163, 25.4326]
    matchRadiusM: 60
    note: >-
      This compact museum near Fira’s bus station holds the finds from Akrotiri. Ask for the “Proïstorikó”, as the town’s Archaeological
      Museum is a different place. Check about a joint ticket with the site, and keep your flash off near the wall paintings.
    phrases:
      monkeys:
        target: Πού είναι οι γαλάζιοι πίθηκοι;
        english: Where are the blue monkeys?
        responses:
          - target: Προς το τέλος της αίθουσας.
            meaning: Towards the end of the gallery.
          - target: Με τις άλλες τοιχογραφίες.
            meaning: With the other wall paintings.
      ibex:
        target: Είναι εδώ το χρυσό ειδώλιο του αιγάγρου;
        english: Is the gold ibex figurine here?
        responses:
          - target: Ναι, λίγο πριν την έξοδο.
            meaning: Yes, just before the exit.
          - target: Ναι, το βρήκαν κρυμμένο σε κουτί.
            meaning: Yes, it was found hidden in a box.
      swallows:
        target: Ψάχνω τα αγγεία με τα χελιδόνια.
        english: I’m looking for the pots with the swallows.
        responses:
          - target: Στις προθήκες με την κεραμική.
            meaning: In the pottery cases.
          - target: Δίπλα σε αυτά με τα δελφίνια.
            meaning: Next to the ones with dolphins.
      table:
        isSmallTalk: true
        target: Πώς σώθηκε το σκαλιστό τραπεζάκι;
        english: How did the little carved table survive?
        responses:
          - target: Είναι γύψος, από το κενό στην τέφρα.
            meaning: It’s plaster, from the hollow in the ash.
          - target: Το ξύλο σάπισε, έμεινε το σχήμα.
            meaning: The wood rotted and the shape remained.
  ancient-thera:
    name: Ancient Thera
    localName: Αρχαία Θήρα
    scenario: archaeological_site
    position: [36.364, 25.4783]
    matchRadiusM: 400
    note: >-
      The ruined city sits on the ridge between Kamari and Perissa. Go early with water, as it is shadeless and usually closes by
      mid-afternoon. If you ride up the hairpins from Kamari, agree the time of your lift down before getting out.
    phrases:
      minibus:
        answerInput: time
        target: Πότε κατεβαίνει το βανάκι στο Καμάρι;
        english: When does the minibus go down to Kamari?
        responses:
          - target: Κάθε ώρα, από το πάρκινγκ.
            meaning: Every hour, from the car park.
          - target: Ρωτήστε τον οδηγό που σας έφερε.
            meaning: Ask the driver who brought you.
      perissa:
        target: Βγάζει αυτό το μονοπάτι στην Περίσσα;
        english: Does this path lead to Perissa?
        responses:
          - target: Ναι, σε σαράντα λεπτά.
            meaning: Yes, in forty minutes.
          - target: Ναι, αλλά όχι με σαγιονάρες.
            meaning: Yes, but not in flip-flops.
      carvings:
        target: Πού είναι σκαλισμένα το δελφίνι και το λιοντάρι;
        english: Where are the dolphin and the lion carved?
        responses:
          - target: Στο τέμενος του Αρτεμιδώρου.
            meaning: At the sanctuary of Artemidoros.
          - target: Στον βράχο, καθώς ανεβαίνετε.
            meaning: On the rock, as you go up.
      why-high:
        isSmallTalk: true
        target: Γιατί έχτισαν την πόλη τόσο ψηλά;
        english: Why did they build the city so high up?
        responses:
          - target: Για να ελέγχουν τη θάλασσα.
            meaning: To watch over the sea.
          - target: Ήταν φυσικό οχυρό.
            meaning: It was a natural stronghold.
  oia-castle:
    name: Oia Castle
    localName: Κάστρο της Οίας
    kind: Castle
    scenario: outdoor_sight
    position: [36.4601, 25.373]
    matchRadiusM: 90
    note: >-
      The ruined Venetian lookout is the island’s best-known sunset spot, and fills long beforehand. The roofs around it are people’s homes
      and churches. Never step on them for a photograph.
    phrases:
      spot:
        answerInput: time
        target: Από τι ώρα πιάνουν θέση για το ηλιοβασίλεμα;
        english: From what time do people take their spots for sunset?
        responses:
          - target: Το καλοκαίρι, δύο ώρες πριν.
            meaning: In summer, two hours before.
          - target: Τώρα είναι καλά, σε λίγο γεμίζει.
            meaning: Now is good. It’ll fill up soon.
      domes:
        target: Πού είναι οι μπλε τρούλοι της Οίας;
        english: Where are Oia’s blue domes?
        responses:
          - target: Σε ένα στενό κάτω από την πλατεία.
            meaning: Down a lane below the square.
          - target: Γυρίστε πίσω, θα δείτε την ουρά.
            meaning: Go back and you’ll see the queue.
      ammoudi:
        target: Αυτά τα σκαλιά κατεβαίνουν στο Αμμούδι;
        english: Do these steps go down to Ammoudi?
        responses:
          - target: Ναι, είναι κοντά τριακόσια.
            meaning: Yes, there are nearly three hundred.
          - target: Ναι, το δύσκολο είναι το ανέβασμα.
            meaning: Yes, the hard part is coming up.
      island:
        isSmallTalk: true
        target: Ποιο νησί είναι απέναντι;
        english: Which island is that opposite?
        responses:
          - target: Η Θηρασιά.
            meaning: Thirasia.
          - target: Η Θηρασιά, και το μαύρο είναι το ηφαίστειο.
            meaning: Thirasia, and the black one is the volcano.
  cable-car:
    name: Santorini Cable Car
    localName: Τελεφερίκ Σαντορίνης
    kind: Cable Car
    scenario: boat_cable_car
    position: [36.4207, 25.4302]
    matchRadiusM: 70
    note: >-
      The cable car links Fira with the Old Port, used by cruise tenders and volcano boats. Ask for the “teleferík”, but note that ferries
      leave from Athinios, a different port. Cruise passengers should allow for long afternoon queues, or walk down nearly six hundred
      steps.
    phrases:
      old-port:
        target: Δύο για το παλιό λιμάνι.
        english: Two to the Old Port.
        responses:
          - target: Μόνο κάθοδο;
            meaning: Down only?
          - target: Περάστε στην επόμενη καμπίνα.
            meaning: Get into the next cabin.
      ship:
        answerInput: number
        target: Πόση αναμονή έχει; Φεύγει το κρουαζιερόπλοιο.
        english: How long is the wait? My cruise ship is leaving.
        responses:
          - target: Πάνω από μία ώρα.
            meaning: Over an hour.
          - target: Αν βιάζεστε, κατεβείτε από τα σκαλιά.
            meaning: If you’re in a hurry, take the steps.
      donkeys:
        target: Από τα σκαλιά περνάνε και γαϊδούρια;
        english: Do donkeys use the steps too?
        responses:
          - target: Ναι, κάντε στην άκρη όταν έρχονται.
            meaning: Yes, stand aside when they come.
          - target: Ναι, και γλιστράει πολύ.
            meaning: Yes, and it’s very slippery.
      volcano:
        target: Από κάτω φεύγουν τα καΐκια για το ηφαίστειο;
        english: Do the volcano boats leave from the bottom?
        responses:
          - target: Ναι, για τη Νέα Καμένη.
            meaning: Yes, for Nea Kameni.
          - target: Κάποια φεύγουν από τον Αθηνιό, δείτε το εισιτήριο.
            meaning: Some go from Athinios. Check your ticket.
  athinios:
    name: Athinios Port
    localName: Λιμάνι Αθηνιού
    scenario: ferry
    position: [36.3865, 25.43]
    matchRadiusM: 300
    note: >-
      All ferries use this narrow quay at the foot of the cliff. The hairpin road jams when ships arrive, so leave early. Public buses to
      Fira meet most sailings.
    phrases:
      bus:
        target: Ποιο από τα λεωφορεία ανεβαίνει στα Φηρά;
        english: Which of the buses goes up to Fira?
        responses:
          - target: Το ΚΤΕΛ, στην άκρη.
            meaning: The public one, at the end.
          - target: Αυτό εδώ, πληρώνετε μέσα.
            meaning: This one. You pay on board.
      oia:
        target: Πάει κάτι κατευθείαν στην Οία;
        english: Does anything go straight to Oia?
        responses:
          - target: Μόνο ταξί ή ιδιωτικό βανάκι.
            meaning: Only a taxi or private minibus.
          - target: Με το λεωφορείο αλλάζετε στα Φηρά.
            meaning: By bus you change at Fira.
      crete:
        target: Σε ποια σειρά περιμένουμε για Ηράκλειο;
        english: Which line do we wait in for Heraklion?
        responses:
          - target: Μέσα στο στέγαστρο, θα σας φωνάξουν.
            meaning: Inside the shelter. They’ll call you.
          - target: Είναι νωρίς, αυτοί πάνε Μύκονο.
            meaning: It’s early. These people are for Mykonos.
      road:
        target: Έχει μποτιλιάρισμα στις στροφές;
        english: Is there a jam on the hairpins?
        responses:
          - target: Ναι, ήρθαν τρία πλοία μαζί.
            meaning: Yes, three ships came in at once.
          - target: Όχι, ανεβαίνετε σε δέκα λεπτά.
            meaning: No, you’ll be up in ten minutes.
  fira-bus-station:
    name: Fira Bus Station
    localName: ΚΤΕΛ Σαντορίνης
    kind: Bus Station
    scenario: metro_bus
    position: [36.4163, 25.4334]
    matchRadiusM: 60
    note: >-
      Nearly every route starts here, so village-to-village trips mean changing at Fira. Buses reverse into a tight yard and the crew shout
      the destination. Keep cash for the fare.
    phrases:
      oia:
        target: Ποιο φεύγει τώρα για Οία;
        english: Which one is leaving for Oia now?
        responses:
          - target: Εκείνο που κάνει όπισθεν.
            meaning: The one that’s reversing.
          - target: Γέμισε, έρχεται άλλο σε λίγο.
            meaning: It’s full. Another is coming shortly.
      sunset:
        target: Έχει επιστροφή από Οία μετά το ηλιοβασίλεμα;
        english: Is there a bus back from Oia after sunset?
        responses:
          - target: Ναι, αλλά θα έχει ουρά.
            meaning: Yes, but there’ll be a queue.
          - target: Έχει ως τις έντεκα.
            meaning: They run until eleven.
      beaches:
        target: Το ίδιο λεωφορείο πάει Καμάρι και Περίσσα;
        english: Does the same bus go to Kamari and Perissa?
        responses:
          - target: Όχι, είναι άλλες γραμμές.
            meaning: No, they’re different routes.
          - target: Όχι, τα χωρίζει το βουνό.
            meaning: No, the mountain separates them.
      port:
        target: Με ποιο λεωφορείο προλαβαίνω το μεσημεριανό καράβι στον Αθηνιό;
        english: Which bus will get me to Athinios for the midday ferry?
        responses:
          - target: Με αυτό των δέκα και μισή.
            meaning: The half past ten.
          - target: Τα γράφουμε κάθε μέρα στον πίνακα.
            meaning: We write them on the board each day.
  airport:
    name: Santorini Airport
    localName: Αεροδρόμιο Σαντορίνης
    scenario: airport
    position: [36.402, 25.4735]
    matchRadiusM: 1000
    note: >-
      The airport is on the flat east coast near Kamari. The island has very few taxis, so arrange a transfer in advance. Cliffside hotels
      cannot be reached by car and may send a porter.
    phrases:
      imerovigli:
        target: Υπάρχει ομαδική μεταφορά για Ημεροβίγλι;
        english: Is there a shared transfer to Imerovigli?
        responses:
          - target: Ναι, μόλις γεμίσει το βανάκι.
            meaning: Yes, as soon as the minibus fills.
          - target: Μόνο με κράτηση.
            meaning: Only with a booking.
      porter:
        target: Ποιος θα μας κατεβάσει τις βαλίτσες από τα σκαλιά της καλντέρας;
        english: Who will carry our cases down the caldera steps?
        responses:
          - target: Πάρτε το ξενοδοχείο να στείλει κάποιον.
            meaning: Ring the hotel to send someone.
          - target: Μάλλον εσείς, ο οδηγός πάει μόνο ως τον δρόμο.
            meaning: You, probably. The driver only goes as far as the road.
      wine:
        target: Μπορώ να πάρω το βινσάντο στη χειραποσκευή;
        english: Can I take the Vinsanto in my hand luggage?
        responses:
          - target: Μόνο αν το αγοράσετε μετά τον έλεγχο.
            meaning: Only if you buy it after security.
          - target: Όχι, βάλτε το στη βαλίτσα.
            meaning: No, put it in your suitcase.
      fira:
        target: Το λεωφορείο για Φηρά περνάει και τη νύχτα;
        english: Does the Fira bus run at night too?
        responses:
          - target: Πολύ αραιά.
            meaning: Very infrequently.
          - target: Το επόμενο είναι το πρωί.
            meaning: The next is in the morning.
  kamari-beach:
    name: Kamari Beach
    localName: Παραλία Καμαρίου
    scenario: beach
    position: [36.3745, 25.4855]
    matchRadiusM: 600
    note: >-
      Black volcanic pebbles run below the rock of Mesa Vouno, backed by a promenade. Keep sandals on to the water’s edge, as the pebbles
      get too hot for bare feet. Sunbeds belong to the café behind them, so ask there whether ordering covers the charge.
    phrases:
      shoes:
        target: Πού πουλάνε παπούτσια θαλάσσης για τα βότσαλα;
        english: Where do they sell water shoes for the pebbles?
        responses:
          - target: Σε όλα τα μαγαζιά του πεζόδρομου.
            meaning: In all the shops on the promenade.
          - target: Εδώ δίπλα. Θα τα χρειαστείτε, τα βότσαλα καίνε.
            meaning: Next door. You’ll need them, the pebbles are scorching.
      boat:
        target: Έχει βαρκάκι για Περίσσα;
        english: Is there a little boat to Perissa?
        responses:
          - target: Ναι, από την άκρη κοντά στον βράχο.
            meaning: Yes, from the end near the rock.
          - target: Σήμερα όχι, έχει κύμα.
            meaning: Not today, it’s choppy.
      shade:
        answerInput: time
        target: Τι ώρα κρύβεται ο ήλιος πίσω από το Μέσα Βουνό;
        english: When does the sun go behind Mesa Vouno?
        responses:
          - target: Αργά το απόγευμα.
            meaning: Late in the afternoon.
          - target: Νωρίς, εδώ έχουμε την ανατολή.
            meaning: Early. Here we get the sunrise.
      cinema:
        target: Πού είναι το θερινό σινεμά στο Καμάρι;
        english: Where is the open-air cinema in Kamari?
        responses:
          - target: Στον δρόμο προς τα Φηρά.
            meaning: On the road to Fira.
          - target: Στην είσοδο του χωριού, να πάτε νωρίς.
            meaning: At the village entrance. Go early.
  perissa-beach:
    name: Perissa Beach
    localName: Παραλία Περίσσας
    scenario: beach
    position: [36.3535, 25.4735]
    matchRadiusM: 600
    note: >-
      This long black beach continues south as Perivolos. A slippery rock shelf lies just under the water in places, so ask the lifeguard
      “Apó poú na bo?”, where to go in. Wear sandals on the hot sand.
    phrases:
      slab:
        target: Από πού μπορώ να μπω στη θάλασσα χωρίς να πατήσω σε βράχια;
        english: Where can I get into the sea without stepping on rock?
        responses:
          - target: Πιο κάτω έχει μόνο άμμο.
            meaning: Further along it’s just sand.
          - target: Εκεί που είναι το σκοινί.
            meaning: Where the rope is.
      perivolos:
        target: Πού αρχίζει ο Περίβολος;
        english: Where does Perivolos begin?
        responses:
          - target: Είκοσι λεπτά πιο πέρα, ίδια παραλία είναι.
            meaning: Twenty minutes along. It’s the same beach.
          - target: Εκεί που δυναμώνει η μουσική.
            meaning: Where the music gets louder.
      chapel:
        isSmallTalk: true
        target: Ποιο είναι το εκκλησάκι πάνω στον γκρεμό;
        english: What’s the chapel up on the cliff?
        responses:
          - target: Η Παναγία η Κατεφιανή.
            meaning: Panagia Katefiani.
          - target: Της Παναγίας, έχει μονοπάτι ως εκεί.
            meaning: It’s the Virgin’s. A path goes up.
      sand:
        isSmallTalk: true
        target: Γιατί είναι μαύρη η άμμος;
        english: Why is the sand black?
        responses:
          - target: Είναι λάβα από το ηφαίστειο.
            meaning: It’s lava from the volcano.
          - target: Είναι ηφαιστειακή, γι’ αυτό καίει τόσο.
            meaning: It’s volcanic, which is why it gets so hot.
  santo-wines:
    name: Santo Wines
    localName: Οινοποιείο Σάντο
    kind: Winery
    scenario: bar
    position: [36.3876, 25.4367]
    matchRadiusM: 100
    note: >-
      The growers’ cooperative has a tasting terrace on the caldera rim near Pyrgos. Sunset tables need booking. The pours add up, so
      arrange a lift.
    phrases:
      flight:
        target: Θα θέλαμε μια γευσιγνωσία με ασύρτικο και νυχτέρι.
        english: We’d like a tasting with Assyrtiko and Nykteri.
        responses:
          - target: Με τυριά και ελιές;
            meaning: With cheeses and olives?
          - target: Μία φτάνει για δύο άτομα.
            meaning: One is enough for two people.
      shipping:
        target: Στέλνετε κιβώτια στο εξωτερικό;
        english: Do you ship cases abroad?
        responses:
          - target: Σε ποια χώρα;
            meaning: To which country?
          - target: Ναι, αλλά μπορεί να έχει δασμούς.
            meaning: Yes, but there may be duty.
      baskets:
        isSmallTalk: true
        target: Γιατί πλέκετε τα αμπέλια σαν καλάθια;
        english: Why do you weave the vines like baskets?
        responses:
          - target: Για να προστατεύονται από τον αέρα.
            meaning: To protect them from the wind.
          - target: Είναι η κουλούρα, κρατάει την υγρασία.
            meaning: That’s the kouloura. It holds the moisture.
      vinsanto:
        isSmallTalk: true
        target: Πώς γίνεται τόσο γλυκό το βινσάντο;
        english: How does Vinsanto get so sweet?
        responses:
          - target: Λιάζουμε τα σταφύλια.
            meaning: We dry the grapes in the sun.
          - target: Μόνο από το σταφύλι, χωρίς ζάχαρη.
            meaning: From the grape alone, with no sugar.
  metaxi-mas:
    name: Metaxi Mas
    localName: Μεταξύ Μας
    scenario: taverna
    position: [36.3868, 25.4597]
    matchRadiusM: 70
    note: >-
      This taverna below the church in Exo Gonia serves Santorinian and Cretan food. Book well ahead. Park by the church and take the steps
      down.
    phrases:
      fava:
        target: Η φάβα είναι σαντορινιά;
        english: Is the split-pea purée from Santorini?
        responses:
          - target: Ναι, με κάπαρη και κρεμμύδι.
            meaning: Yes, with capers and onion.
          - target: Ντόπια, θα καταλάβετε τη διαφορά.
            meaning: It’s local. You’ll notice the difference.
      aubergine:
        target: Έχετε άσπρη μελιτζάνα αυτή την εποχή;
        english: Do you have white aubergine at this time of year?
        responses:
          - target: Ναι, ψητή στον φούρνο.
            meaning: Yes, baked in the oven.
          - target: Όχι ακόμα, βγαίνει το καλοκαίρι.
            meaning: Not yet. It comes in summer.
      church:
        target: Αφήσαμε το αμάξι στην εκκλησία, πειράζει;
        english: We left the car at the church. Is that a problem?
        responses:
          - target: Καθόλου, εκεί παρκάρουν όλοι.
            meaning: Not at all, everyone parks there.
          - target: Όχι, αρκεί να μην κλείνετε την είσοδο.
            meaning: No, as long as you’re not blocking the entrance.
      anafi:
        isSmallTalk: true
        target: Από τη βεράντα φαίνεται η Ανάφη;
        english: Can you see Anafi from the terrace?
        responses:
          - target: Όταν είναι καθαρή η ατμόσφαιρα.
            meaning: When the air is clear.
          - target: Ναι, εκείνο το νησί στο βάθος.
            meaning: Yes, that island in the distance.
  lighthouse:
    name: Akrotiri Lighthouse
    localName: Φάρος Ακρωτηρίου
    kind: Lighthouse
    scenario: outdoor_sight
    position: [36.3578, 25.357]
    matchRadiusM: 150
    note: >-
      The nineteenth-century lighthouse marks the island’s south-western tip. It belongs to the navy and is normally closed, but people
      watch the sunset from the rocks. The cliffs are unfenced.
    phrases:
      rocks:
        target: Είναι ασφαλές να καθίσουμε στα βράχια του φάρου;
        english: Is it safe to sit on the lighthouse rocks?
        responses:
          - target: Μακριά από την άκρη, ναι.
            meaning: Away from the edge, yes.
          - target: Με τέτοιον αέρα, όχι.
            meaning: Not in this wind.
      inside:
        target: Ανοίγει ποτέ ο φάρος για το κοινό;
        english: Is the lighthouse ever open to the public?
        responses:
          - target: Σπάνια, ανήκει στο Ναυτικό.
            meaning: Rarely. It belongs to the navy.
          - target: Καμιά φορά τον Αύγουστο.
            meaning: Sometimes in August.
      village:
        answerInput: number
        target: Πόσο απέχει το χωριό του Ακρωτηρίου;
        english: How far is Akrotiri village?
        responses:
          - target: Πέντε χιλιόμετρα περίπου.
            meaning: About five kilometres.
          - target: Αρκετά, μην το περπατήσετε νύχτα.
            meaning: Quite far. Don’t walk it at night.
      islets:
        isSmallTalk: true
        target: Πώς λέγονται τα νησάκια στο πέλαγος;
        english: What are the islets out at sea called?
        responses:
          - target: Τα Χριστιανά.
            meaning: The Christiana islands.
          - target: Χριστιανά, δεν μένει κανείς εκεί.
            meaning: Christiana. Nobody lives there.
  profitis-ilias:
    name: Profitis Ilias Monastery
    localName: Μονή Προφήτη Ηλία
    kind: Monastery
    scenario: place_of_worship
    position: [36.368, 25.4632]
    matchRadiusM: 120
    note: >-
      The monastery stands on the island’s highest point, above Pyrgos. Visitors usually see only the outer courtyard and chapels. Dress
      modestly and do not photograph the military masts.
    phrases:
      church:
        target: Μπορούμε να μπούμε στο καθολικό του Προφήτη Ηλία;
        english: May we enter the main church of the Prophet Elijah?
        responses:
          - target: Μόνο την ώρα της ακολουθίας.
            meaning: Only during a service.
          - target: Όχι, μόνο το παρεκκλήσι είναι ανοιχτό.
            meaning: No, only the side chapel is open.
      products:
        target: Το κρασί το φτιάχνουν οι μοναχοί;
        english: Do the monks make the wine?
        responses:
          - target: Ναι, από τα αμπέλια της μονής.
            meaning: Yes, from the monastery’s vineyards.
          - target: Και το κρασί και τα κεριά.
            meaning: Both the wine and the candles.
      masts:
        target: Πειράζει αν βγουν οι κεραίες στη φωτογραφία;
        english: Does it matter if the masts are in my photo?
        responses:
          - target: Ναι, είναι στρατιωτικές.
            meaning: Yes, they’re military.
          - target: Γυρίστε καλύτερα προς την καλντέρα.
            meaning: Better turn towards the caldera.
      highest:
        isSmallTalk: true
        target: Είναι το ψηλότερο σημείο της Σαντορίνης;
        english: Is this the highest point on Santorini?
        responses:
          - target: Ναι, βλέπετε όλο το νησί.
            meaning: Yes, you can see the whole island.
          - target: Ναι, πάνω από πεντακόσια μέτρα.
            meaning: Yes, over five hundred metres.
  ammoudi:
    name: Ammoudi Bay
    localName: Αμμούδι
    kind: Harbour
    scenario: taverna
    position: [36.46, 25.3705]
    matchRadiusM: 110
    note: >-
      Fish tavernas line this tiny harbour under Oia’s red cliff. Fish is priced by the kilo, so agree the total first. Rockfalls sometimes
      close the road and the shore path; respect the barriers.
    phrases:
      octopus:
        target: Θέλουμε χταπόδι από αυτά που λιάζονται.
        english: We’d like some of the octopus drying in the sun.
        responses:
          - target: Ένα πλοκάμι στα κάρβουνα;
            meaning: One tentacle on the charcoal?
          - target: Αυτά είναι για αύριο, έχω έτοιμο μέσα.
            meaning: Those are for tomorrow. I have some ready inside.
      lobster:
        answerInput: price
        target: Πόσο βγαίνει η αστακομακαρονάδα για δύο;
        english: What does lobster spaghetti for two come to?
        responses:
          - target: Ανάλογα με το βάρος του αστακού.
            meaning: It depends on the lobster’s weight.
          - target: Ελάτε να διαλέξετε και σας λέω.
            meaning: Come and choose, and I’ll tell you.
      fritters:
        target: Μια μερίδα ντοματοκεφτέδες όσο περιμένουμε.
        english: A portion of tomato fritters while we wait.
        responses:
          - target: Με ντοματάκι Σαντορίνης είναι.
            meaning: They’re made with Santorini cherry tomatoes.
          - target: Έρχονται πρώτοι.
            meaning: They’ll come first.
      taxi:
        target: Μας καλείτε ταξί, να μην ανέβουμε τα σκαλιά;
        english: Could you call a taxi to save us the steps?
        responses:
          - target: Ναι, αλλά θα αργήσει.
            meaning: Yes, but it will be a while.
          - target: Ο δρόμος είναι κλειστός απόψε.
            meaning: The road is closed tonight.
