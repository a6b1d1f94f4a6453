name: Mykonos
localName: Μύκονος
countryCode: GR
position: [37.445, 25.34]
radiusKm: 14
venues:
  delos:
    name: Archaeological Site of Delos
    localName: Αρχαιολογικός Χώρος Δήλου
    scenario: archaeological_site
    position: [37.4, 25.267]
    matchRadiusM: 700
    note: >-
      The sacred island of Apollo is one vast ruin, reached by boat from Mykonos. Visitors may not stay overnight, so note the last sailing.
      There is no shade and little to buy.
    phrases:
      lions:
        target: Προς τα πού είναι τα λιοντάρια των Ναξίων;
        english: Which way are the Naxian lions?
        responses:
          - target: Αριστερά, προς την Ιερή Λίμνη.
            meaning: Left, towards the Sacred Lake.
          - target: Βόρεια, τα αυθεντικά είναι στο μουσείο.
            meaning: North. The originals are in the museum.
      kynthos:
        target: Προλαβαίνω να ανέβω στον Κύνθο πριν φύγει το καράβι;
        english: Have I time to climb Kynthos before the boat leaves?
        responses:
          - target: Θέλετε μία ώρα να ανεβείτε και να κατεβείτε.
            meaning: You need an hour up and down.
          - target: Όχι, μείνετε στη συνοικία του θεάτρου.
            meaning: No, stay in the theatre quarter.
      mosaics:
        target: Ποια σπίτια έχουν τα καλύτερα ψηφιδωτά;
        english: Which houses have the best mosaics?
        responses:
          - target: Των Δελφινιών και των Προσωπείων.
            meaning: The Houses of the Dolphins and the Masks.
          - target: Ξεκινήστε από του Διονύσου.
            meaning: Start with the House of Dionysus.
      apollo:
        isSmallTalk: true
        target: Πού γεννήθηκε ο Απόλλωνας, σύμφωνα με τον μύθο;
        english: Where was Apollo born, according to the myth?
        responses:
          - target: Εκεί που βλέπετε τον φοίνικα.
            meaning: Where you see the palm tree.
          - target: Δίπλα στη λίμνη, που τώρα είναι ξερή.
            meaning: Beside the lake, which is dry now.
      residents:
        isSmallTalk: true
        target: Μένει κανείς στη Δήλο;
        english: Does anyone live on Delos?
        responses:
          - target: Μόνο φύλακες και αρχαιολόγοι.
            meaning: Only guards and archaeologists.
          - target: Εμείς και οι γάτες.
            meaning: Us and the cats.
  windmills:
    name: Windmills of Mykonos
    localName: Κάτω Μύλοι
    englishName: Kato Mili Windmills
    kind: Windmill
    scenario: outdoor_sight
    position: [37.4442, 25.3259]
    matchRadiusM: 90
    note: >-
      The row of thatched mills stands on a rise at the edge of the town. Ask for the “Káto Míli”, and hold on to your hat. Some mills are
      private, so look from outside and keep off their steps and walls.
    phrases:
      inside:
        target: Μπαίνει κανείς σε κάποιον από τους μύλους;
        english: Can you go inside any of the mills?
        responses:
          - target: Σε αυτούς όχι.
            meaning: Not these.
          - target: Ρωτήστε για τον μύλο του Μπόνη, πιο πάνω.
            meaning: Ask about Boni’s mill, further up.
      little-venice:
        target: Από πού κατεβαίνω στη Μικρή Βενετία;
        english: How do I get down to Little Venice?
        responses:
          - target: Από τα σκαλάκια, δεξιά.
            meaning: By the steps on the right.
          - target: Από εδώ, είναι εκείνα τα σπίτια πάνω στο κύμα.
            meaning: This way. It’s those houses right on the water.
      grain:
        isSmallTalk: true
        target: Τι άλεθαν οι μύλοι της Μυκόνου;
        english: What did the mills of Mykonos grind?
        responses:
          - target: Σιτάρι και κριθάρι.
            meaning: Wheat and barley.
          - target: Αλεύρι για τα παξιμάδια των καραβιών.
            meaning: Flour for ships’ biscuits.
      meltemi:
        isSmallTalk: true
        target: Φυσάει πάντα τόσο εδώ πάνω;
        english: Is it always this windy up here?
        responses:
          - target: Όλο το καλοκαίρι, είναι το μελτέμι.
            meaning: All summer. It’s the meltemi.
          - target: Αυτό δεν είναι τίποτα!
            meaning: This is nothing!
  paraportiani:
    name: Panagia Paraportiani
    localName: Παναγία Παραπορτιανή
    kind: Church
    scenario: place_of_worship
    position: [37.4472, 25.3257]
    matchRadiusM: 45
    note: >-
      This whitewashed mound is five chapels built into one. It is usually locked and admired from the lane. Do not climb or lean on it for
      photographs.
    phrases:
      light:
        target: Τι ώρα έχει το καλύτερο φως για να φωτογραφίσω την εκκλησία;
        english: When is the light best for photographing the church?
        responses:
          - target: Λίγο πριν τη δύση.
            meaning: Just before sunset.
          - target: Νωρίς το πρωί, χωρίς κόσμο.
            meaning: Early in the morning, with no crowds.
      five:
        isSmallTalk: true
        answerInput: number
        target: Πόσες εκκλησίες είναι ενωμένες εδώ;
        english: How many churches are joined here?
        responses:
          - target: Πέντε, τέσσερις κάτω και μία πάνω.
            meaning: Five, four below and one above.
          - target: Πέντε, χτίστηκαν μία μία.
            meaning: Five, built one at a time.
      name:
        isSmallTalk: true
        target: Τι θα πει Παραπορτιανή;
        english: What does Paraportiani mean?
        responses:
          - target: Δίπλα στο παραπόρτι του κάστρου.
            meaning: Beside the castle’s side gate.
          - target: Από τη μικρή πύλη που ήταν εδώ.
            meaning: It’s from the small gate that stood here.
      whitewash:
        isSmallTalk: true
        target: Κάθε πότε την ασπρίζουν;
        english: How often is it whitewashed?
        responses:
          - target: Κάθε χρόνο, πριν το Πάσχα συνήθως.
            meaning: Every year, usually before Easter.
          - target: Συχνά, την τρώει η αλμύρα.
            meaning: Often. The salt eats at it.
  little-venice:
    name: Little Venice
    localName: Μικρή Βενετία
    kind: Waterfront
    scenario: bar
    position: [37.4458, 25.3257]
    matchRadiusM: 70
    note: >-
      Bars occupy old captains’ houses whose balconies hang over the sea. Front tables at sunset may carry a minimum spend. Read a priced
      menu before you order.
    phrases:
      front:
        answerInput: price
        target: Πόση είναι η ελάχιστη κατανάλωση στα τραπέζια δίπλα στο κύμα;
        english: What’s the minimum spend at the tables by the water?
        responses:
          - target: Στο ηλιοβασίλεμα, πενήντα το άτομο.
            meaning: At sunset, fifty each.
          - target: Δεν υπάρχει, πληρώνετε μόνο τα ποτά σας.
            meaning: There isn’t one. You just pay for your drinks.
      wet:
        target: Θα βραχούμε αν καθίσουμε εδώ;
        english: Will we get wet if we sit here?
        responses:
          - target: Με τέτοιο βοριά, σίγουρα.
            meaning: In this north wind, definitely.
          - target: Μόνο λίγο στα πόδια.
            meaning: Only your feet, a little.
      balcony:
        target: Είναι ελεύθερο το ξύλινο μπαλκόνι;
        english: Is the wooden balcony free?
        responses:
          - target: Ως τις εφτά, μετά είναι κλεισμένο.
            meaning: Until seven. After that it’s booked.
          - target: Ναι, χωράει δύο.
            meaning: Yes, it fits two.
      prices:
        target: Τα τραπέζια με θέα στους μύλους έχουν άλλες τιμές;
        english: Do the tables facing the windmills have different prices?
        responses:
          - target: Όχι, ο κατάλογος είναι ένας.
            meaning: No, there’s just one menu.
          - target: Ναι, είναι αναρτημένες στην είσοδο.
            meaning: Yes, they’re posted at the entrance.
  archaeological-museum:
    name: Archaeological Museum of Mykonos
    localName: Αρχαιολογικό Μουσείο Μυκόνου
    scenario: museum
    position: [37.4503, 25.3294]
    matchRadiusM: 60
    note: >-
      This small museum above the Old Port holds pottery from the graves of Rineia. Ask for the “Doúrios Íppos” to find the jar with one of
      the earliest pictures of the Trojan Horse. Check that it is open before walking up; half an hour is enough.
    phrases:
      horse:
        target: Πού είναι το πιθάρι με τον Δούρειο Ίππο;
        english: Where is the jar with the Trojan Horse?
        responses:
          - target: Στην κεντρική αίθουσα, δείτε τον λαιμό του.
            meaning: In the main room. Look at its neck.
          - target: Αυτό το μεγάλο, με τα ανάγλυφα.
            meaning: This big one with the reliefs.
      windows:
        isSmallTalk: true
        target: Τι είναι τα τετραγωνάκια πάνω στο άλογο;
        english: What are the little squares on the horse?
        responses:
          - target: Παράθυρα με τους πολεμιστές.
            meaning: Windows with the warriors in them.
          - target: Από εκεί κοιτάζουν οι Αχαιοί.
            meaning: The Greeks are looking out of them.
      rineia:
        isSmallTalk: true
        target: Γιατί βρέθηκαν τόσα αγγεία στη Ρήνεια;
        english: Why were so many pots found on Rineia?
        responses:
          - target: Εκεί μετέφεραν τους τάφους της Δήλου.
            meaning: The graves of Delos were moved there.
          - target: Στη Δήλο απαγορεύονταν οι ταφές.
            meaning: Burials were forbidden on Delos.
      heracles:
        isSmallTalk: true
        target: Το άγαλμα με το ρόπαλο είναι ο Ηρακλής;
        english: Is the statue with the club Heracles?
        responses:
          - target: Ναι, από παριανό μάρμαρο.
            meaning: Yes, in Parian marble.
          - target: Ναι, έχει και τη λεοντή.
            meaning: Yes, he has the lion skin too.
  maritime-museum:
    name: Aegean Maritime Museum
    localName: Ναυτικό Μουσείο Αιγαίου
    scenario: museum
    position: [37.4449, 25.3287]
    matchRadiusM: 45
    note: >-
      A captain’s house in the lanes holds ship models, charts and instruments. Ask for the “Tría Pigádia”, the Three Wells next door, if
      you are lost. It opens in the summer season; go through to the garden for the old lighthouse lantern.
    phrases:
      lena:
        target: Το Σπίτι της Λένας είναι δικό σας;
        english: Is Lena’s House part of your museum?
        responses:
          - target: Όχι, ανήκει στο Λαογραφικό.
            meaning: No, it belongs to the Folklore Museum.
          - target: Είναι δίπλα, με άλλο ωράριο.
            meaning: It’s next door, with different hours.
      wells:
        target: Τα Τρία Πηγάδια είναι εδώ δίπλα;
        english: Are the Three Wells next to here?
        responses:
          - target: Ναι, λίγα βήματα.
            meaning: Yes, a few steps away.
          - target: Ναι, από εκεί έπινε όλη η Χώρα.
            meaning: Yes, the whole town drank from them.
      lantern:
        isSmallTalk: true
        target: Ο φανός στον κήπο είναι από τον Αρμενιστή;
        english: Is the lantern in the garden from Armenistis lighthouse?
        responses:
          - target: Ναι, ο παλιός του μηχανισμός.
            meaning: Yes, its old mechanism.
          - target: Ναι, δούλεψε σχεδόν έναν αιώνα.
            meaning: Yes, it worked for nearly a century.
      oldest:
        isSmallTalk: true
        target: Ποιο μοντέλο δείχνει το πιο αρχαίο πλοίο;
        english: Which model shows the most ancient ship?
        responses:
          - target: Το πρώτο, με τα κουπιά.
            meaning: The first, with the oars.
          - target: Ξεκινήστε από τα μινωικά.
            meaning: Start with the Minoan ones.
  new-port:
    name: Mykonos New Port
    localName: Νέο Λιμάνι Μυκόνου
    scenario: ferry
    position: [37.465, 25.3235]
    matchRadiusM: 400
    note: >-
      Ferries and cruise ships dock at Tourlos, about two kilometres north of the town. Do not walk in, as the road has no proper pavement;
      ask for the “sea bus” to the old harbour. When leaving, tell your driver “Néo Limáni” to avoid the wrong port.
    phrases:
      sea-bus:
        target: Πού δένει το καραβάκι για τη Χώρα;
        english: Where does the sea bus to town tie up?
        responses:
          - target: Στη μέσα μεριά της προβλήτας.
            meaning: On the inner side of the pier.
          - target: Εκεί, φεύγει κάθε μισή ώρα.
            meaning: There. It leaves every half hour.
      tourlos:
        target: Το εισιτήριο γράφει Τούρλο, είμαι στο σωστό λιμάνι;
        english: My ticket says Tourlos. Am I at the right port?
        responses:
          - target: Ναι, εδώ είναι.
            meaning: Yes, this is it.
          - target: Ναι, περιμένετε στο στέγαστρο.
            meaning: Yes, wait in the shelter.
      tinos:
        target: Ποιο πλοίο περνάει από την Τήνο;
        english: Which boat calls at Tinos?
        responses:
          - target: Σχεδόν όλα για Ραφήνα.
            meaning: Almost all those for Rafina.
          - target: Το επόμενο, μισή ώρα κάνει.
            meaning: The next one. It takes half an hour.
      athens:
        target: Για το αεροδρόμιο της Αθήνας βολεύει Ραφήνα ή Πειραιάς;
        english: For Athens airport, is Rafina or Piraeus better?
        responses:
          - target: Η Ραφήνα είναι πιο κοντά.
            meaning: Rafina is closer.
          - target: Ο Πειραιάς έχει απευθείας μετρό.
            meaning: Piraeus has a direct metro.
  delos-boats:
    name: Delos Boat Pier
    localName: Αποβάθρα για Δήλο
    scenario: boat_cable_car
    position: [37.448, 25.3263]
    matchRadiusM: 70
    note: >-
      Boats for Delos leave from the western end of the old harbour, mostly in the morning. Ask at the kiosk whether the fare includes the
      site, and “Póte gyrízi?” for the time back. Strong wind cancels the crossing, so do not leave it to your last day.
    phrases:
      admission:
        target: Η τιμή περιλαμβάνει την είσοδο στη Δήλο;
        english: Does the price include admission to Delos?
        responses:
          - target: Όχι, την πληρώνετε εκεί.
            meaning: No, you pay that there.
          - target: Μόνο αν πάρετε την ξενάγηση.
            meaning: Only if you take the guided tour.
      any-boat:
        target: Μπορούμε να γυρίσουμε από τη Δήλο με όποιο καραβάκι θέλουμε;
        english: Can we come back from Delos on any boat?
        responses:
          - target: Με όποιο δικό μας έχει θέση.
            meaning: On any of ours with room.
          - target: Όχι, μόνο την ώρα που γράφει το εισιτήριο.
            meaning: No, only at the time on the ticket.
      evening:
        target: Έχει απογευματινό δρομολόγιο για Δήλο;
        english: Is there a late afternoon sailing to Delos?
        responses:
          - target: Το καλοκαίρι ναι, έχει και λιγότερη ζέστη.
            meaning: In summer, yes, and it’s cooler.
          - target: Σήμερα μόνο πρωινά.
            meaning: Only morning ones today.
      rineia:
        target: Κάνετε και στάση στη Ρήνεια για μπάνιο;
        english: Do you also stop at Rineia for a swim?
        responses:
          - target: Όχι, αυτό το κάνουν τα ιδιωτικά.
            meaning: No, the private boats do that.
          - target: Ρωτήστε τα καΐκια δίπλα.
            meaning: Ask the caiques alongside.
  airport:
    name: Mykonos Airport
    localName: Αεροδρόμιο Μυκόνου
    scenario: airport
    position: [37.4355, 25.3445]
    matchRadiusM: 900
    note: >-
      The small airport is ten minutes from the town. Taxis are scarce, so most hotels arrange transfers; confirm the price beforehand. Cars
      cannot enter the town’s lanes.
    phrases:
      fabrika:
        target: Το λεωφορείο τερματίζει στη Φάμπρικα;
        english: Does the bus terminate at Fabrika?
        responses:
          - target: Ναι, από εκεί περπατάτε.
            meaning: Yes, you walk from there.
          - target: Αυτό πάει στο νέο λιμάνι.
            meaning: This one goes to the new port.
      no-taxis:
        target: Γιατί δεν υπάρχει ούτε ένα ταξί;
        english: Why isn’t there a single taxi?
        responses:
          - target: Είναι πολύ λίγα σε όλο το νησί.
            meaning: There are very few on the whole island.
          - target: Θα έρθουν, κρατήστε τη σειρά σας.
            meaning: They’ll come. Keep your place in the queue.
      ornos:
        answerInput: price
        target: Πόσο πάει η μεταφορά ως τον Ορνό;
        english: How much is the transfer to Ornos?
        responses:
          - target: Τριάντα ευρώ το βανάκι.
            meaning: Thirty euros for the van.
          - target: Ρωτήστε πρώτα αν την προσφέρει το ξενοδοχείο.
            meaning: First ask whether your hotel provides it.
      lanes:
        target: Πώς θα πάμε τις βαλίτσες μέσα από τα σοκάκια της Χώρας;
        english: How will we get our cases through the lanes of the town?
        responses:
          - target: Τις σέρνετε, δυστυχώς.
            meaning: You drag them, I’m afraid.
          - target: Κάποια ξενοδοχεία στέλνουν τρίκυκλο.
            meaning: Some hotels send a three-wheeler.
  fabrika:
    name: Fabrika Bus Station
    localName: Σταθμός Λεωφορείων Φάμπρικα
    kind: Bus Station
    scenario: metro_bus
    position: [37.4432, 25.3288]
    matchRadiusM: 60
    note: >-
      Buses for the southern beaches leave from this cramped square at the top of the town. Name your beach to the driver before boarding,
      and have cash ready. For Ano Mera and the east, ask for the “Palió Limáni”, the Old Port station.
    phrases:
      paradise:
        target: Ποιο λεωφορείο πάει στο Παραντάις;
        english: Which bus goes to Paradise Beach?
        responses:
          - target: Το δεύτερο στη σειρά.
            meaning: The second in line.
          - target: Έρχεται σε δέκα λεπτά, περιμένετε εδώ.
            meaning: It’s coming in ten minutes. Wait here.
      ano-mera:
        target: Για την Άνω Μερά φεύγει από τη Φάμπρικα;
        english: Does the Ano Mera bus leave from Fabrika?
        responses:
          - target: Όχι, από το παλιό λιμάνι.
            meaning: No, from the Old Port.
          - target: Από τον άλλο σταθμό, ένα τέταρτο με τα πόδια.
            meaning: From the other station, fifteen minutes’ walk.
      night:
        target: Έχει λεωφορείο για να γυρίσουμε από τα κλαμπ τα ξημερώματα;
        english: Is there a bus back from the clubs at dawn?
        responses:
          - target: Τον Ιούλιο και τον Αύγουστο, ναι.
            meaning: In July and August, yes.
          - target: Τώρα σταματάμε στη μία.
            meaning: At the moment we stop at one.
      psarou:
        target: Πού κατεβαίνω για την Ψαρού;
        english: Where do I get off for Psarou?
        responses:
          - target: Λίγο πριν τον Πλατύ Γιαλό.
            meaning: Just before Platis Gialos.
          - target: Θα σας πω, μετά έχει κατηφόρα.
            meaning: I’ll tell you. Then it’s downhill.
  platis-gialos:
    name: Platis Gialos Beach
    localName: Πλατύς Γιαλός
    scenario: beach
    position: [37.4142, 25.3445]
    matchRadiusM: 250
    note: >-
      This sheltered, hotel-lined beach is the hub for water taxis along the south coast. Sunbed prices change with the row, so ask “Póso
      káni?” before sitting down. Bring cash for the boats, and ask the boatman when the last one comes back.
    phrases:
      day-pass:
        target: Υπάρχει ημερήσιο εισιτήριο για το καΐκι που πάει στις παραλίες;
        english: Is there a day ticket for the beach boat?
        responses:
          - target: Ναι, ανεβοκατεβαίνετε όπου θέλετε.
            meaning: Yes, hop on and off wherever you like.
          - target: Ναι, το βγάζετε στον μόλο.
            meaning: Yes, buy it on the jetty.
      elia:
        target: Φτάνει το καΐκι ως την Ελιά;
        english: Does the boat go as far as Elia?
        responses:
          - target: Ναι, είναι η τελευταία στάση.
            meaning: Yes, it’s the last stop.
          - target: Σήμερα μόνο ως το Αγράρι.
            meaning: Only as far as Agrari today.
      paraga:
        target: Μπορώ να πάω με τα πόδια στην Παράγκα;
        english: Can I walk to Paraga?
        responses:
          - target: Ναι, ένα τέταρτο από το παραλιακό μονοπάτι.
            meaning: Yes, a quarter of an hour along the coast path.
          - target: Ναι, περνάτε την Αγία Άννα.
            meaning: Yes, you pass Agia Anna.
      back-row:
        target: Είναι πιο φτηνές οι πίσω σειρές στον Πλατύ Γιαλό;
        english: Are the back rows cheaper at Platis Gialos?
        responses:
          - target: Ναι, σχεδόν στα μισά.
            meaning: Yes, nearly half.
          - target: Σε εμάς έχουν όλες την ίδια τιμή.
            meaning: With us they’re all the same price.
  paradise-beach:
    name: Paradise Beach
    localName: Παραλία Παραντάις
    scenario: beach
    position: [37.41, 25.3567]
    matchRadiusM: 220
    note: >-
      Paradise is quiet in the morning and a loud party from late afternoon. Super Paradise is a different bay further east. Keep valuables
      locked away and stay out of the sea after drinking.
    phrases:
      party:
        answerInput: time
        target: Τι ώρα αρχίζει το πάρτι στην παραλία;
        english: What time does the beach party start?
        responses:
          - target: Κατά τις τεσσερισήμισι.
            meaning: Around half past four.
          - target: Μόλις δυναμώσει η μουσική, θα το καταλάβετε.
            meaning: You’ll know when the music goes up.
      super:
        target: Το Σούπερ Παραντάις είναι η ίδια παραλία;
        english: Is Super Paradise the same beach?
        responses:
          - target: Όχι, ο επόμενος κόλπος.
            meaning: No, the next bay.
          - target: Όχι, πάρτε το καΐκι.
            meaning: No, take the boat.
      lockers:
        target: Έχει ντουλαπάκια για τα πράγματά μας την ώρα του πάρτι;
        english: Are there lockers for our things during the party?
        responses:
          - target: Ναι, κοντά στην είσοδο.
            meaning: Yes, near the entrance.
          - target: Γέμισαν, κρατήστε τα πάνω σας.
            meaning: They’re full. Keep your things on you.
      reef:
        target: Έχει ξέρα μπροστά στην αμμουδιά;
        english: Is there a reef just off the sand?
        responses:
          - target: Ναι, μην κάνετε βουτιά με το κεφάλι.
            meaning: Yes, don’t dive head first.
          - target: Σε μερικά σημεία, και γλιστράει.
            meaning: In places, and it’s slippery.
  tourliani:
    name: Panagia Tourliani Monastery
    localName: Μονή Παναγίας Τουρλιανής
    kind: Monastery
    scenario: place_of_worship
    position: [37.4478, 25.392]
    matchRadiusM: 100
    note: >-
      The island’s main monastery stands by the square in Ano Mera. Cover beachwear before the gate, and have coins for the entrance or a
      candle. Admire the carved icon screen from the nave, as visitors do not go behind it.
    phrases:
      wrap:
        target: Ερχόμαστε από την παραλία, έχετε κάτι να ρίξουμε πάνω μας;
        english: We’ve come from the beach. Do you have something we can cover up with?
        responses:
          - target: Ναι, πάρτε από την είσοδο.
            meaning: Yes, take one at the entrance.
          - target: Με μαγιό δεν γίνεται, λυπάμαι.
            meaning: Not in swimwear, I’m sorry.
      icon:
        target: Ποια είναι η εικόνα της Τουρλιανής;
        english: Which is the icon of the Tourliani Virgin?
        responses:
          - target: Αυτή με τα τάματα.
            meaning: The one with the offerings.
          - target: Εκείνη, είναι η προστάτιδα του νησιού.
            meaning: That one. She’s the island’s protector.
      feast:
        target: Πότε έχει πανηγύρι η Άνω Μερά;
        english: When is Ano Mera’s festival?
        responses:
          - target: Τον Αύγουστο, της Παναγίας.
            meaning: In August, for the Virgin’s feast.
          - target: Μέσα στον Αύγουστο, έρχεται όλο το νησί.
            meaning: In August. The whole island comes.
      screen:
        isSmallTalk: true
        target: Πού φτιάχτηκε το ξυλόγλυπτο τέμπλο;
        english: Where was the carved icon screen made?
        responses:
          - target: Στη Φλωρεντία, λένε.
            meaning: In Florence, they say.
          - target: Στην Ιταλία, τον δέκατο όγδοο αιώνα.
            meaning: In Italy, in the eighteenth century.
  kikis:
    name: Kiki’s Tavern
    localName: Ταβέρνα της Κικής
    scenario: taverna
    position: [37.4825, 25.3615]
    matchRadiusM: 300
    note: >-
      This simple grill above Agios Sostis beach serves lunch under a tree. It has long taken no bookings, so expect to queue. Salads are
      chosen from the counter inside.
    phrases:
      queue:
        target: Ποιος είναι τελευταίος στην ουρά για τραπέζι;
        english: Who is last in the queue for a table?
        responses:
          - target: Εμείς, περιμένουμε μία ώρα.
            meaning: We are. We’ve been waiting an hour.
          - target: Το ζευγάρι στο πεζούλι.
            meaning: The couple on the wall.
      swim:
        target: Χάνουμε τη σειρά αν κατεβούμε στον Άγιο Σώστη;
        english: Do we lose our place if we go down to Agios Sostis?
        responses:
          - target: Ας μείνει ένας εδώ.
            meaning: One of you should stay.
          - target: Ναι, αν δεν είστε εδώ όταν φωνάξω.
            meaning: Yes, if you’re not here when I call.
      chop:
        target: Θέλω τη μεγάλη χοιρινή μπριζόλα στα κάρβουνα.
        english: I’d like the big charcoal-grilled pork chop.
        responses:
          - target: Αργεί λίγο, είναι χοντρή.
            meaning: It takes a while. It’s thick.
          - target: Με ψητή πατάτα;
            meaning: With a baked potato?
      salads:
        target: Τις σαλάτες τις διαλέγουμε από μέσα;
        english: Do we choose the salads inside?
        responses:
          - target: Ναι, δείξτε μου ποιες θέλετε.
            meaning: Yes, show me which you want.
          - target: Ναι, μπορείτε να πάρετε και δύο μισές.
            meaning: Yes, you can have two halves too.
