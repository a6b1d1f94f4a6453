name: Chania
localName: Χανιά
countryCode: GR
position: [35.5138, 24.018]
radiusKm: 58
venues:
  maritime-museum:
    name: Maritime Museum of Crete
    localName: Ναυτικό Μουσείο Κρήτης
    scenario: museum
    position: [35.5187, 24.0153]
    matchRadiusM: 60
    note: >-
      The red building at the harbour mouth adjoins the Firkas fortress. Ask for the “Naftikó Mousío”, and for “Máchi tis Krítis” to find
      the Battle of Crete rooms. Check at the desk whether the Minoan ship, at the harbour’s other end, is open.
    phrases:
      minoan:
        target: Πού είναι το αντίγραφο του μινωικού πλοίου;
        english: Where is the replica Minoan ship?
        responses:
          - target: Στο νεώριο, στην άλλη άκρη του λιμανιού.
            meaning: In the old shipyard at the far end of the harbour.
          - target: Σε άλλο κτίριο, ανοίγει το καλοκαίρι.
            meaning: In another building, open in summer.
      flag:
        isSmallTalk: true
        target: Εδώ υψώθηκε η σημαία για την ένωση με την Ελλάδα;
        english: Is this where the flag was raised for union with Greece?
        responses:
          - target: Δίπλα, στο φρούριο Φιρκά.
            meaning: Next door, at the Firkas fortress.
          - target: Ναι, το χίλια εννιακόσια δεκατρία.
            meaning: Yes, in 1913.
      veteran:
        isSmallTalk: true
        target: Ο παππούς μου πολέμησε στη Μάχη της Κρήτης.
        english: My grandfather fought in the Battle of Crete.
        responses:
          - target: Τιμή μας. Δείτε τον πάνω όροφο.
            meaning: We’re honoured. See the upper floor.
          - target: Να πάτε και στο συμμαχικό νεκροταφείο στη Σούδα.
            meaning: Visit the Allied cemetery at Souda too.
      models:
        isSmallTalk: true
        target: Φτιάχνετε εδώ τα μοντέλα των πλοίων;
        english: Do you make the ship models here?
        responses:
          - target: Πολλά, έχουμε εργαστήριο.
            meaning: Many of them. We have a workshop.
          - target: Κάποια είναι δωρεές ναυτικών.
            meaning: Some were given by sailors.
  archaeological-museum:
    name: Archaeological Museum of Chania
    localName: Αρχαιολογικό Μουσείο Χανίων
    scenario: museum
    position: [35.5167, 24.0369]
    matchRadiusM: 120
    note: >-
      The collection moved in 2022 to a new building in Chalepa, east of the centre. Tell a taxi driver “sti Chalépa”, as older maps still
      show it on Halidon Street. At the desk, ask where the Master Impression is, since this famous sealing is tiny.
    phrases:
      seal:
        target: Πού είναι το σφράγισμα του Δεσπότη;
        english: Where is the Master Impression?
        responses:
          - target: Στα μινωικά, είναι μικροσκοπικό.
            meaning: In the Minoan section. It’s tiny.
          - target: Δίπλα στη μεγάλη του φωτογραφία.
            meaning: Beside its enlarged photograph.
      tanneries:
        target: Μπορώ να κατέβω από εδώ στα Ταμπακαριά με τα πόδια;
        english: Can I walk down to the old tanneries from here?
        responses:
          - target: Ναι, πέντε λεπτά προς τη θάλασσα.
            meaning: Yes, five minutes towards the sea.
          - target: Ναι, έχει και ψαροταβέρνες.
            meaning: Yes, there are fish tavernas too.
      kydonia:
        isSmallTalk: true
        target: Πού βρισκόταν η αρχαία Κυδωνία;
        english: Where was ancient Kydonia?
        responses:
          - target: Κάτω από τη σημερινή παλιά πόλη.
            meaning: Under today’s old town.
          - target: Στο Καστέλι, πάνω από το λιμάνι.
            meaning: On Kastelli hill, above the harbour.
      bulls:
        isSmallTalk: true
        target: Γιατί υπάρχουν τόσοι πήλινοι ταύροι;
        english: Why are there so many clay bulls?
        responses:
          - target: Ήταν αφιερώματα στον Ποσειδώνα.
            meaning: They were offerings to Poseidon.
          - target: Βρέθηκαν όλοι σε ένα ιερό.
            meaning: They were all found at one sanctuary.
  lighthouse:
    name: Chania Lighthouse
    localName: Φάρος Χανίων
    kind: Lighthouse
    scenario: outdoor_sight
    position: [35.5195, 24.0167]
    matchRadiusM: 60
    note: >-
      The lighthouse looks close from the quay but is reached by a long walk round the sea wall. Ask for the “fáros”, and set off from the
      eastern end of the harbour with water and good shoes. The tower is closed; turn back if waves are wetting the unfenced stones.
    phrases:
      walk:
        target: Από πού ξεκινάει ο μόλος για τον φάρο;
        english: Where does the sea wall to the lighthouse start?
        responses:
          - target: Πίσω από τα νεώρια.
            meaning: Beyond the Venetian shipyards.
          - target: Από την ανατολική άκρη, είκοσι λεπτά δρόμος.
            meaning: At the east end. It’s a twenty-minute walk.
      waves:
        target: Περνάει το κύμα πάνω από τον μόλο σήμερα;
        english: Are waves coming over the sea wall today?
        responses:
          - target: Ναι, μην πάτε.
            meaning: Yes, don’t go.
          - target: Όχι, έχει μπουνάτσα.
            meaning: No, it’s dead calm.
      egyptian:
        isSmallTalk: true
        target: Γιατί τον λένε αιγυπτιακό φάρο;
        english: Why is it called the Egyptian lighthouse?
        responses:
          - target: Τον ξανάχτισαν οι Αιγύπτιοι.
            meaning: The Egyptians rebuilt it.
          - target: Η Κρήτη ήταν για λίγο υπό αιγυπτιακή διοίκηση.
            meaning: Crete was briefly under Egyptian rule.
      mosque:
        isSmallTalk: true
        target: Τι είναι το κτίριο με τους θόλους απέναντι;
        english: What’s the domed building opposite?
        responses:
          - target: Το Γυαλί Τζαμί.
            meaning: The Yali Mosque.
          - target: Παλιό τζαμί, τώρα γίνονται εκθέσεις.
            meaning: An old mosque, now used for exhibitions.
  etz-hayyim:
    name: Etz Hayyim Synagogue
    localName: Συναγωγή Ετζ Χαγίμ
    kind: Synagogue
    scenario: place_of_worship
    position: [35.5158, 24.0166]
    matchRadiusM: 40
    note: >-
      Crete’s only surviving synagogue was restored in the 1990s. Its community perished in 1944, when the ship deporting them was sunk.
      Visitors of any faith are welcome; men are offered a head covering.
    phrases:
      kippah:
        target: Να φορέσω κιπά για να μπω;
        english: Should I wear a kippah to go in?
        responses:
          - target: Ναι, πάρτε από το καλάθι.
            meaning: Yes, take one from the basket.
          - target: Φτάνει και το καπέλο σας.
            meaning: Your hat will do.
      sabbath:
        target: Γίνεται προσευχή την Παρασκευή το βράδυ;
        english: Are there prayers on Friday evening?
        responses:
          - target: Ναι, είστε ευπρόσδεκτοι.
            meaning: Yes, you’re welcome to come.
          - target: Ναι, ενημερώστε μας από πριν.
            meaning: Yes, let us know beforehand.
      names:
        target: Πού είναι γραμμένα τα ονόματα όσων χάθηκαν;
        english: Where are the names of those who were lost?
        responses:
          - target: Στο μνημείο, θα σας το δείξω.
            meaning: On the memorial. I’ll show you.
          - target: Εδώ, τα διαβάζουμε κάθε χρόνο.
            meaning: Here. We read them out every year.
      mikveh:
        isSmallTalk: true
        target: Σώζεται το τελετουργικό λουτρό;
        english: Does the ritual bath survive?
        responses:
          - target: Ναι, έχει ακόμα νερό πηγής.
            meaning: Yes, it still has spring water.
          - target: Ναι, από τη μικρή πόρτα στο βάθος.
            meaning: Yes, through the small door at the back.
  iordanis:
    name: Bougatsa Iordanis
    localName: Μπουγάτσα Ιορδάνης
    scenario: bakery
    position: [35.513, 24.0205]
    matchRadiusM: 60
    note: >-
      Iordanis has made one thing since the 1920s, a flat bougátsa filled with sharp local cheese. Come in the morning and ask for “mía
      merída”, one portion, which is cut and weighed in front of you. Say “me záchari” to have it with sugar, as many locals do.
    phrases:
      double:
        target: Ζυγίστε μου μια διπλή μερίδα.
        english: Weigh me out a double portion.
        responses:
          - target: Σε πιάτο ή σε χαρτί;
            meaning: On a plate or in paper?
          - target: Περιμένετε το επόμενο ταψί, βγαίνει.
            meaning: Wait for the next tray. It’s coming out.
      cheese:
        target: Τι τυρί είναι αυτό το ξινούτσικο;
        english: What’s this slightly sour cheese?
        responses:
          - target: Πηχτόγαλο Χανίων.
            meaning: Pichtogalo, a Chania curd cheese.
          - target: Ντόπια μυζήθρα, από αιγοπρόβειο γάλα.
            meaning: Local mizithra, from sheep’s and goat’s milk.
      custard:
        target: Δεν κάνετε καθόλου με κρέμα;
        english: Don’t you make a custard one at all?
        responses:
          - target: Όχι, μόνο με τυρί.
            meaning: No, only cheese.
          - target: Εκατό χρόνια την ίδια φτιάχνουμε!
            meaning: We’ve made the same one for a hundred years!
      sugar:
        isSmallTalk: true
        target: Τη χανιώτικη μπουγάτσα την τρώνε με ζάχαρη;
        english: Do people eat Chania bougatsa with sugar?
        responses:
          - target: Οι περισσότεροι, ναι.
            meaning: Most do.
          - target: Να βάλω στη μισή, να δείτε;
            meaning: Shall I put it on half so you can see?
  tamam:
    name: Tamam
    localName: Ταμάμ
    scenario: restaurant
    position: [35.5165, 24.016]
    matchRadiusM: 40
    note: >-
      Tamam has served Cretan and eastern Mediterranean dishes in an old bathhouse since the 1980s. It has rooms on both sides of the lane,
      so speak to a waiter before sitting, and come before nine to miss the queue. Order several dishes “gia ti mési”, for the middle.
    phrases:
      bath:
        target: Έχετε τραπέζι μέσα στο παλιό χαμάμ;
        english: Do you have a table inside the old bathhouse?
        responses:
          - target: Ναι, κάτω, εκεί που ήταν η δεξαμενή.
            meaning: Yes, down where the pool was.
          - target: Μόνο στην απέναντι αίθουσα.
            meaning: Only in the room opposite.
      boureki:
        target: Τι είναι το χανιώτικο μπουρέκι;
        english: What is Chania boureki?
        responses:
          - target: Κολοκύθι, πατάτα και μυζήθρα στον φούρνο.
            meaning: Baked courgette, potato and soft cheese.
          - target: Σαν πίτα, με μπόλικο δυόσμο.
            meaning: Like a pie, with plenty of mint.
      goat:
        target: Θα πάρουμε το κατσικάκι τσιγαριαστό.
        english: We’ll have the kid braised in oil.
        responses:
          - target: Ταιριάζει με σταμναγκάθι.
            meaning: It goes well with wild chicory.
          - target: Σήμερα το έχουμε με αρνί.
            meaning: Today we have it with lamb.
      alley:
        target: Είναι δικά σας τα τραπεζάκια στο σοκάκι;
        english: Are the little tables in the alley yours?
        responses:
          - target: Ναι, αλλά έχει αναμονή.
            meaning: Yes, but there’s a wait.
          - target: Ναι, μόνο για δύο άτομα.
            meaning: Yes, for two people only.
  bus-station:
    name: Chania Bus Station
    localName: ΚΤΕΛ Χανίων Ρεθύμνου
    kind: Bus Station
    scenario: metro_bus
    position: [35.512, 24.0168]
    matchRadiusM: 80
    note: >-
      Coaches leave here for the Samaria Gorge, the western beaches and Heraklion. Book popular summer routes the day before. Your ticket or
      the screen gives the vehicle’s number.
    phrases:
      omalos:
        target: Δύο για Ομαλό, με επιστροφή από τα Σφακιά.
        english: Two to Omalos, returning from Sfakia.
        responses:
          - target: Το καραβάκι το πληρώνετε χωριστά.
            meaning: You pay for the boat separately.
          - target: Αύριο το φαράγγι είναι κλειστό.
            meaning: The gorge is closed tomorrow.
      elafonisi:
        answerInput: number
        target: Πόσες ώρες θα έχουμε στο Ελαφονήσι μέχρι την επιστροφή;
        english: How many hours will we have at Elafonisi before the return trip?
        responses:
          - target: Τέσσερις με πέντε ώρες.
            meaning: Four to five hours.
          - target: Το λεωφορείο γυρίζει το απόγευμα, το γράφει εδώ.
            meaning: The bus returns in the afternoon. It says so here.
      balos:
        target: Ποιο λεωφορείο έχει ανταπόκριση με το καράβι για τον Μπάλο;
        english: Which bus connects with the boat to Balos?
        responses:
          - target: Το πρωινό για το λιμάνι Κισσάμου.
            meaning: The morning one to Kissamos port.
          - target: Δεν έχει καράβι αυτή την εποχή.
            meaning: There’s no boat at this time of year.
      bags:
        target: Μπορούμε να αφήσουμε τις βαλίτσες όσο θα είμαστε στο φαράγγι;
        english: Can we leave our cases while we’re in the gorge?
        responses:
          - target: Ναι, στη φύλαξη αποσκευών.
            meaning: Yes, at left luggage.
          - target: Ναι, ρωτήστε όμως τι ώρα κλείνει.
            meaning: Yes, but ask what time it shuts.
  airport:
    name: Chania International Airport
    localName: Αεροδρόμιο Χανίων Ιωάννης Δασκαλογιάννης
    scenario: airport
    position: [35.5397, 24.1403]
    matchRadiusM: 1200
    note: >-
      The airport is on the Akrotiri peninsula and shares its runway with the air force. Do not photograph the military side, even from the
      steps of the plane. For town, ask for the “KTEL”, the coach to Chania’s bus station.
    phrases:
      old-town:
        target: Μπαίνει το ταξί στην παλιά πόλη των Χανίων;
        english: Can the taxi go into Chania’s old town?
        responses:
          - target: Όχι, σας αφήνει στην άκρη.
            meaning: No, it drops you at the edge.
          - target: Ως την πλατεία Τάλω, μετά με τα πόδια.
            meaning: As far as Talo Square, then on foot.
      rethymno:
        target: Υπάρχει απευθείας λεωφορείο για Ρέθυμνο;
        english: Is there a direct coach to Rethymno?
        responses:
          - target: Λίγα, τα άλλα πάνε μέσω Χανίων.
            meaning: A few. The rest go via Chania.
          - target: Τέτοια ώρα αλλάζετε στα Χανιά.
            meaning: At this hour you change in Chania.
      platanias:
        answerInput: number
        target: Πόση ώρα είναι ως τον Πλατανιά;
        english: How long is it to Platanias?
        responses:
          - target: Σαράντα λεπτά με ταξί.
            meaning: Forty minutes by taxi.
          - target: Με λεωφορείο, πάνω από μία ώρα.
            meaning: By bus, over an hour.
      jets:
        isSmallTalk: true
        target: Γιατί απαγορεύονται οι φωτογραφίες στην πίστα;
        english: Why are photos forbidden on the apron?
        responses:
          - target: Είναι και στρατιωτική βάση.
            meaning: It’s a military base too.
          - target: Λόγω των μαχητικών, κλείστε την κάμερα.
            meaning: Because of the fighter jets. Turn your camera off.
  souda-port:
    name: Port of Souda
    localName: Λιμάνι Σούδας
    scenario: ferry
    position: [35.4905, 24.0755]
    matchRadiusM: 400
    note: >-
      Ferries for Chania use Souda, about seven kilometres from the town. The Piraeus boat usually sails overnight. The naval base next door
      must not be photographed.
    phrases:
      bus:
        target: Περιμένει λεωφορείο για Χανιά όταν δένει το πλοίο;
        english: Does a bus for Chania wait when the ship docks?
        responses:
          - target: Ναι, μπροστά στον καταπέλτη.
            meaning: Yes, in front of the ramp.
          - target: Ναι, αλλά φεύγει μόλις γεμίσει.
            meaning: Yes, but it leaves as soon as it’s full.
      arrival:
        answerInput: time
        target: Τι ώρα φτάνουμε το πρωί στον Πειραιά;
        english: What time in the morning do we reach Piraeus?
        responses:
          - target: Γύρω στις έξι και μισή.
            meaning: Around half past six.
          - target: Νωρίς, θα σας ξυπνήσει η ανακοίνωση.
            meaning: Early. The announcement will wake you.
      cemetery:
        target: Πώς πάω στο συμμαχικό νεκροταφείο;
        english: How do I get to the Allied war cemetery?
        responses:
          - target: Με ταξί, είναι πέντε λεπτά από εδώ.
            meaning: By taxi. It’s five minutes from here.
          - target: Με τα πόδια, μισή ώρα.
            meaning: On foot, half an hour.
      naval:
        isSmallTalk: true
        target: Εκείνη η πύλη είναι του ναυστάθμου;
        english: Is that gate the naval base’s?
        responses:
          - target: Ναι, οι επιβάτες πάνε από εδώ.
            meaning: Yes, passengers go this way.
          - target: Ναι, μην πλησιάσετε.
            meaning: Yes, don’t go near it.
  samaria:
    name: Samaria Gorge
    localName: Φαράγγι Σαμαριάς
    kind: National Park
    scenario: outdoor_sight
    position: [35.308, 23.9183]
    matchRadiusM: 400
    note: >-
      The walk starts at Xyloskalo and descends about sixteen kilometres to the sea, where the only way out is by boat. The gorge closes in
      winter and for rain or extreme heat. Keep your ticket, since it is checked at the far end.
    phrases:
      open:
        target: Είναι ανοιχτό σήμερα όλο το φαράγγι;
        english: Is the whole gorge open today?
        responses:
          - target: Ναι, ως την Αγία Ρουμέλη.
            meaning: Yes, as far as Agia Roumeli.
          - target: Όχι, έκλεισε λόγω καιρού.
            meaning: No, it’s closed because of the weather.
      boat:
        target: Προλαβαίνω το καραβάκι από την Αγία Ρουμέλη;
        english: Will I make the boat from Agia Roumeli?
        responses:
          - target: Ναι, υπολογίστε έξι με εφτά ώρες.
            meaning: Yes. Allow six to seven hours.
          - target: Ξεκινάτε αργά, δεν θα προλάβετε.
            meaning: You’re starting late. You won’t make it.
      springs:
        target: Έχει πηγές σε όλη τη διαδρομή;
        english: Are there springs all along the route?
        responses:
          - target: Στις περισσότερες στάσεις.
            meaning: At most rest stops.
          - target: Προς το τέλος όχι, γεμίστε στο χωριό.
            meaning: Not towards the end. Fill up in the village.
      knee:
        target: Αν χτυπήσω, πώς ειδοποιώ τους φύλακες;
        english: If I get hurt, how do I alert the wardens?
        responses:
          - target: Στείλτε κάποιον στο επόμενο φυλάκιο.
            meaning: Send someone to the next post.
          - target: Μείνετε στο μονοπάτι, περνάμε τελευταίοι.
            meaning: Stay on the path. We come through last.
      goats:
        isSmallTalk: true
        target: Θα δούμε κρι κρι;
        english: Will we see the wild goats?
        responses:
          - target: Συχνά έρχονται στο παλιό χωριό.
            meaning: They often come to the old village.
          - target: Ίσως, αλλά μην τα ταΐσετε.
            meaning: Perhaps, but don’t feed them.
  elafonisi:
    name: Elafonisi Beach
    localName: Παραλία Ελαφονήσι
    scenario: beach
    position: [35.2712, 23.541]
    matchRadiusM: 500
    note: >-
      A shallow lagoon separates the shore from a protected islet. The pink tint comes from crushed shells, and taking sand is forbidden.
      Parking is some way back from the water.
    phrases:
      wade:
        target: Μπορούμε να περάσουμε στο νησάκι με τα πόδια;
        english: Can we wade across to the islet?
        responses:
          - target: Ναι, το νερό είναι ως το γόνατο.
            meaning: Yes, the water is knee-deep.
          - target: Σήμερα φτάνει ως τη μέση.
            meaning: Today it’s up to your waist.
      pink:
        target: Πού είναι πιο ροζ η άμμος;
        english: Where is the sand pinkest?
        responses:
          - target: Στο νησάκι, εκεί που σκάει το κύμα.
            meaning: On the islet, where the waves break.
          - target: Εξαρτάται από τον καιρό, σήμερα δεν φαίνεται πολύ.
            meaning: It depends on the weather. It doesn’t show much today.
      kedrodasos:
        target: Από πού πάνε στο Κεδρόδασος;
        english: Which way is Kedrodasos?
        responses:
          - target: Ανατολικά, από το μονοπάτι της ακτής.
            meaning: East, along the coast path.
          - target: Μισή ώρα, και δεν έχει καντίνα.
            meaning: Half an hour, and there’s no snack bar.
      dunes:
        isSmallTalk: true
        target: Γιατί έχει σκοινιά στους αμμόλοφους;
        english: Why are the dunes roped off?
        responses:
          - target: Προστατεύουν τα κρινάκια.
            meaning: To protect the sea daffodils.
          - target: Για να μην πατιούνται τα φυτά.
            meaning: So the plants aren’t trampled.
  balos:
    name: Balos Lagoon
    localName: Λιμνοθάλασσα Μπάλου
    scenario: beach
    position: [35.5815, 23.5895]
    matchRadiusM: 600
    note: >-
      Balos is reached by boat from Kissamos or by a rough track and a steep path. Many car hire contracts exclude the track. There is
      hardly any shade, so carry water.
    phrases:
      boat:
        answerInput: time
        target: Τι ώρα πρέπει να είμαστε πίσω στο καράβι για Κίσσαμο;
        english: When must we be back on the Kissamos boat?
        responses:
          - target: Στις τέσσερις, θα σφυρίξει.
            meaning: At four. It will sound its horn.
          - target: Με ποιο ήρθατε; Είναι δύο.
            meaning: Which did you come on? There are two.
      climb:
        answerInput: number
        target: Πόση ώρα θέλει η ανηφόρα ως το πάρκινγκ;
        english: How long is the climb to the car park?
        responses:
          - target: Μισή ώρα με σαράντα λεπτά.
            meaning: Thirty to forty minutes.
          - target: Με τη ζέστη περισσότερο, πάρτε νερό.
            meaning: Longer in the heat. Take water.
      track:
        target: Σε τι κατάσταση είναι ο χωματόδρομος;
        english: What state is the dirt road in?
        responses:
          - target: Όλο πέτρες, πηγαίνετε σιγά.
            meaning: All stones. Go slowly.
          - target: Περνιέται, προσοχή στα κατσίκια.
            meaning: It’s passable. Watch out for goats.
      gramvousa:
        isSmallTalk: true
        target: Το νησί με το κάστρο είναι η Γραμβούσα;
        english: Is the island with the castle Gramvousa?
        responses:
          - target: Ναι, παλιό λημέρι πειρατών.
            meaning: Yes, an old pirates’ lair.
          - target: Ναι, πάτε μόνο με το καράβι.
            meaning: Yes, you can only go by boat.
  agia-triada:
    name: Agia Triada Monastery
    localName: Μονή Αγίας Τριάδας Τζαγκαρόλων
    kind: Monastery
    scenario: place_of_worship
    position: [35.5607, 24.135]
    matchRadiusM: 120
    note: >-
      An avenue of cypresses leads to this seventeenth-century monastery near the airport. The monks produce olive oil and wine. Cover
      shoulders and knees, and keep out of the living quarters.
    phrases:
      oil:
        target: Πού πουλάτε το λάδι της μονής;
        english: Where do you sell the monastery’s oil?
        responses:
          - target: Στο κελάρι, δίπλα στη σκάλα.
            meaning: In the cellar, by the steps.
          - target: Κάτω, μπορείτε και να δοκιμάσετε.
            meaning: Downstairs. You can taste it too.
      gouverneto:
        target: Συνεχίζει ο δρόμος για το Γουβερνέτο;
        english: Does the road continue to Gouverneto?
        responses:
          - target: Ναι, τέσσερα χιλιόμετρα.
            meaning: Yes, four kilometres.
          - target: Ναι, αλλά κάποιες μέρες δεν δέχεται κόσμο.
            meaning: Yes, but some days it doesn’t admit visitors.
      founders:
        isSmallTalk: true
        target: Ποιοι ήταν οι Τζαγκαρόλοι;
        english: Who were the Tzagaroli?
        responses:
          - target: Δύο αδέλφια που έχτισαν τη μονή.
            meaning: Two brothers who built the monastery.
          - target: Βενετοί που έγιναν ορθόδοξοι.
            meaning: Venetians who became Orthodox.
      cats:
        isSmallTalk: true
        target: Είναι του μοναστηριού όλες αυτές οι γάτες;
        english: Do all these cats belong to the monastery?
        responses:
          - target: Έτσι νομίζουν!
            meaning: They think so!
          - target: Τις ταΐζουν οι πατέρες.
            meaning: The fathers feed them.
  aptera:
    name: Ancient Aptera
    localName: Αρχαία Άπτερα
    scenario: archaeological_site
    position: [35.4628, 24.1418]
    matchRadiusM: 300
    note: >-
      This ancient city looks over Souda Bay from a plateau. Ask for the “dexamenés”, the vaulted Roman cisterns, and let your eyes adjust
      before stepping in. Have the attendant point out the theatre, a short walk from the main enclosure.
    phrases:
      cisterns:
        target: Μπορούμε να μπούμε στις ρωμαϊκές δεξαμενές;
        english: Can we go inside the Roman cisterns?
        responses:
          - target: Στη θολωτή, ναι.
            meaning: The vaulted one, yes.
          - target: Ναι, προσέξτε το σκαλί.
            meaning: Yes, mind the step.
      theatre:
        target: Το θέατρο είναι έξω από την περίφραξη;
        english: Is the theatre outside the fence?
        responses:
          - target: Ναι, λίγο πιο κάτω από το πάρκινγκ.
            meaning: Yes, just below the car park.
          - target: Ακολουθήστε το λιθόστρωτο.
            meaning: Follow the paved way.
      name:
        isSmallTalk: true
        target: Γιατί λέγεται Άπτερα η πόλη;
        english: Why is the city called Aptera, “wingless”?
        responses:
          - target: Εδώ έχασαν τα φτερά τους οι Σειρήνες.
            meaning: The Sirens lost their feathers here.
          - target: Μάλλον από ένα όνομα της Άρτεμης.
            meaning: Probably from a name of Artemis.
      fort:
        isSmallTalk: true
        target: Το φρούριο στην άκρη είναι τούρκικο;
        english: Is the fort at the edge Turkish?
        responses:
          - target: Ναι, του δέκατου ένατου αιώνα.
            meaning: Yes, from the nineteenth century.
          - target: Ναι, πηγαίνετε για τη θέα στη Σούδα.
            meaning: Yes. Go for the view of Souda.
  falasarna:
    name: Falasarna Beach
    localName: Παραλία Φαλάσαρνα
    scenario: beach
    position: [35.4985, 23.579]
    matchRadiusM: 600
    note: >-
      A string of broad sandy beaches faces due west. A west wind brings big waves and currents, so ask “Échei révmata?” before swimming. If
      you stay for sunset, check first that there is still a bus back.
    phrases:
      big-beach:
        target: Ποια είναι η Παχιά Άμμος;
        english: Which one is Pachia Ammos?
        responses:
          - target: Η μεγάλη, στη μέση.
            meaning: The big one in the middle.
          - target: Εδώ είστε, αυτή είναι.
            meaning: You’re on it.
      west-wind:
        target: Θα γυρίσει δυτικός ο αέρας;
        english: Will the wind turn westerly?
        responses:
          - target: Το απόγευμα, και θα σηκώσει κύμα.
            meaning: In the afternoon, and it’ll raise waves.
          - target: Όχι, σήμερα θα έχει μπουνάτσα.
            meaning: No, it’ll be dead calm today.
      sunset:
        target: Μένουν οι ξαπλώστρες ως τη δύση;
        english: Do the sunbeds stay out until sunset?
        responses:
          - target: Ναι, γι’ αυτό έρχονται όλοι.
            meaning: Yes, that’s why everyone comes.
          - target: Ναι, αλλά το λεωφορείο φεύγει πριν.
            meaning: Yes, but the bus leaves before then.
      harbour:
        isSmallTalk: true
        target: Γιατί το αρχαίο λιμάνι είναι στη στεριά;
        english: Why is the ancient harbour on dry land?
        responses:
          - target: Ένας σεισμός σήκωσε την ακτή.
            meaning: An earthquake lifted the coast.
          - target: Ανέβηκε η γη πάνω από έξι μέτρα.
            meaning: The land rose more than six metres.
  venizelos-graves:
    name: Venizelos Graves
    localName: Τάφοι των Βενιζέλων
    kind: Memorial
    scenario: outdoor_sight
    position: [35.525, 24.056]
    matchRadiusM: 120
    note: >-
      The statesman Eleftherios Venizelos and his son are buried in a hilltop garden east of the town. People come for the view at dusk. It
      is a national memorial, so do not sit on the tombs.
    phrases:
      father:
        target: Ποιος τάφος είναι του Ελευθερίου Βενιζέλου;
        english: Which tomb is Eleftherios Venizelos’s?
        responses:
          - target: Αυτός, ο άλλος είναι του Σοφοκλή.
            meaning: This one. The other is Sofoklis’s.
          - target: Εκείνος με τη μεγάλη επιγραφή.
            meaning: That one with the long inscription.
      house:
        target: Το σπίτι του Βενιζέλου είναι στη Χαλέπα;
        english: Is Venizelos’s house in Chalepa?
        responses:
          - target: Ναι, τώρα είναι μουσείο.
            meaning: Yes, it’s a museum now.
          - target: Ναι, θα το βρείτε κατεβαίνοντας.
            meaning: Yes, you’ll find it on the way down.
      flag:
        isSmallTalk: true
        target: Ποιον παριστάνει το άγαλμα με τη σημαία;
        english: Who does the statue with the flag show?
        responses:
          - target: Τον Σπύρο Καγιαλέ.
            meaning: Spyros Kayales.
          - target: Έναν επαναστάτη που έκανε το σώμα του κοντάρι.
            meaning: A rebel who made his body the flagpole.
      mountains:
        isSmallTalk: true
        target: Εκείνα είναι τα Λευκά Όρη;
        english: Are those the White Mountains?
        responses:
          - target: Ναι, έχουν χιόνι ως την άνοιξη.
            meaning: Yes, they have snow until spring.
          - target: Ναι, από πίσω είναι τα Σφακιά.
            meaning: Yes, Sfakia is behind them.
