name: Kos
localName: Κως
countryCode: GR
position: [36.84, 27.14]
radiusKm: 24
venues:
  asklepieion:
    name: Asklepieion of Kos
    localName: Ασκληπιείο Κω
    englishName: Asclepeion
    scenario: archaeological_site
    position: [36.8757, 27.257]
    matchRadiusM: 250
    note: >-
      The healing sanctuary climbs a hillside in three terraces outside the town. Say “ask-lee-pee-EE-o” to a driver. Climb the broad
      staircases early, before the heat, and ask at the gate when the last ride back to town leaves.
    phrases:
      train:
        target: Πού σταματάει το τρενάκι για την πόλη;
        english: Where does the little road train to town stop?
        responses:
          - target: Έξω από την είσοδο.
            meaning: Outside the entrance.
          - target: Στο πάρκινγκ, περνάει κάθε ώρα.
            meaning: In the car park. It comes hourly.
      oath:
        target: Γίνεται αναπαράσταση του όρκου;
        english: Is there a re-enactment of the oath?
        responses:
          - target: Κάποιες μέρες το καλοκαίρι.
            meaning: On some days in summer.
          - target: Μόνο για συνέδρια γιατρών.
            meaning: Only for medical conferences.
      hippocrates:
        isSmallTalk: true
        target: Δίδαξε εδώ ο ίδιος ο Ιπποκράτης;
        english: Did Hippocrates himself teach here?
        responses:
          - target: Τα κτίρια είναι λίγο μεταγενέστερα.
            meaning: The buildings are a little later.
          - target: Οι μαθητές του σίγουρα.
            meaning: His pupils certainly did.
      terraces:
        isSmallTalk: true
        target: Τι υπήρχε σε κάθε επίπεδο;
        english: What was on each terrace?
        responses:
          - target: Κάτω οι ασθενείς, πιο πάνω οι ναοί.
            meaning: Patients below, temples higher up.
          - target: Στη μέση ο βωμός, στην κορυφή ο μεγάλος ναός.
            meaning: The altar in the middle, the great temple on top.
  plane-tree:
    name: Tree of Hippocrates
    localName: Πλάτανος του Ιπποκράτη
    englishName: Plane Tree of Hippocrates
    kind: Landmark
    scenario: outdoor_sight
    position: [36.8948, 27.291]
    matchRadiusM: 50
    note: >-
      A hollow plane tree, held up by a frame, shades the square by the castle. Tradition says that Hippocrates taught under its ancestor.
      Do not pick leaves or bark.
    phrases:
      oath:
        target: Πού βρίσκω τον όρκο του Ιπποκράτη για δώρο;
        english: Where can I find the Hippocratic oath as a gift?
        responses:
          - target: Στα μαγαζιά της πλατείας.
            meaning: In the shops on the square.
          - target: Εδώ, σε ποια γλώσσα τον θέλετε;
            meaning: Here. Which language would you like?
      age:
        isSmallTalk: true
        answerInput: number
        target: Πόσων χρονών είναι ο πλάτανος;
        english: How old is the plane tree?
        responses:
          - target: Γύρω στα πεντακόσια.
            meaning: Around five hundred.
          - target: Όχι όσο ο Ιπποκράτης, είναι απόγονος.
            meaning: Not as old as Hippocrates. It’s a descendant.
      frame:
        isSmallTalk: true
        target: Γιατί τον στηρίζουν με σίδερα;
        english: Why is it propped up with metal?
        responses:
          - target: Ο κορμός είναι κούφιος.
            meaning: The trunk is hollow.
          - target: Για να μη σπάσουν τα κλαδιά.
            meaning: So the branches don’t break.
      fountain:
        isSmallTalk: true
        target: Η κρήνη δίπλα είναι οθωμανική;
        english: Is the fountain beside it Ottoman?
        responses:
          - target: Ναι, ανήκει στο τζαμί.
            meaning: Yes, it belongs to the mosque.
          - target: Ναι, με αρχαία σαρκοφάγο για γούρνα.
            meaning: Yes, with an ancient sarcophagus for a basin.
  casa-romana:
    name: Casa Romana
    localName: Ρωμαϊκή Οικία
    scenario: archaeological_site
    position: [36.8895, 27.2878]
    matchRadiusM: 90
    note: >-
      This rebuilt Roman mansion has dozens of rooms round three courtyards. It is roofed, so save it for the middle of the day. Keep off
      the mosaics, and ask the attendant for the “Odío”, the Roman odeon along the same road.
    phrases:
      panther:
        target: Σε ποια αυλή είναι το ψηφιδωτό με τον πάνθηρα;
        english: Which courtyard has the panther mosaic?
        responses:
          - target: Στην πρώτη που θα βρείτε.
            meaning: The first you come to.
          - target: Έχει περισσότερα από ένα, κάντε τον γύρο.
            meaning: There’s more than one. Go all the way round.
      odeon:
        target: Το ρωμαϊκό ωδείο είναι στον ίδιο δρόμο;
        english: Is the Roman odeon on the same road?
        responses:
          - target: Ναι, πέντε λεπτά πιο πέρα.
            meaning: Yes, five minutes along.
          - target: Ναι, εκεί με τα κυπαρίσσια.
            meaning: Yes, where the cypresses are.
      rooms:
        isSmallTalk: true
        answerInput: number
        target: Πόσα δωμάτια είχε η έπαυλη;
        english: How many rooms did the mansion have?
        responses:
          - target: Τριάντα έξι.
            meaning: Thirty-six.
          - target: Πάνω από τριάντα, και τρεις αυλές.
            meaning: Over thirty, and three courtyards.
      earthquake:
        isSmallTalk: true
        target: Τη βρήκαν μετά τον σεισμό του τριάντα τρία;
        english: Was it found after the 1933 earthquake?
        responses:
          - target: Ναι, και την αναστήλωσαν οι Ιταλοί.
            meaning: Yes, and the Italians rebuilt it.
          - target: Ναι, τότε βγήκε στο φως η μισή αρχαία πόλη.
            meaning: Yes, half the ancient city came to light then.
  archaeological-museum:
    name: Archaeological Museum of Kos
    localName: Αρχαιολογικό Μουσείο Κω
    scenario: museum
    position: [36.8934, 27.2885]
    matchRadiusM: 50
    note: >-
      This Italian-built museum faces Eleftherias Square. Ask “Poú íne o Ippokrátis?” for the statue thought to be Hippocrates. Walk round
      the courtyard mosaic rather than over it, and allow under an hour.
    phrases:
      agora:
        target: Πώς μπαίνω από την πλατεία στην αρχαία αγορά;
        english: How do I get into the ancient agora from the square?
        responses:
          - target: Από την πύλη με τη βουκαμβίλια.
            meaning: Through the gate with the bougainvillea.
          - target: Είναι πίσω από το τζαμί.
            meaning: It’s behind the mosque.
      statue:
        target: Ποιο άγαλμα θεωρείται ο Ιπποκράτης;
        english: Which statue is thought to be Hippocrates?
        responses:
          - target: Ο γενειοφόρος με το ιμάτιο.
            meaning: The bearded man in the cloak.
          - target: Αυτό, αν και δεν είναι βέβαιο.
            meaning: This one, though it isn’t certain.
      mosaic:
        isSmallTalk: true
        target: Ποιος βγαίνει από τη βάρκα στο ψηφιδωτό;
        english: Who is stepping out of the boat in the mosaic?
        responses:
          - target: Ο Ασκληπιός, που φτάνει στην Κω.
            meaning: Asclepius, arriving on Kos.
          - target: Ο θεός της ιατρικής.
            meaning: The god of medicine.
      hygieia:
        isSmallTalk: true
        target: Η γυναίκα με το φίδι είναι η Υγεία;
        english: Is the woman with the snake Hygieia?
        responses:
          - target: Ναι, η κόρη του Ασκληπιού.
            meaning: Yes, Asclepius’s daughter.
          - target: Ναι, δίνει στο φίδι ένα αυγό.
            meaning: Yes, she’s offering the snake an egg.
  port:
    name: Port of Kos
    localName: Λιμάνι Κω
    scenario: ferry
    position: [36.8975, 27.289]
    matchRadiusM: 350
    note: >-
      Large ferries dock beyond the castle, while excursion boats fill the round inner harbour. Bodrum is a short crossing away but in
      Turkey. Bring your passport and allow for queues.
    phrases:
      bodrum:
        target: Χρειάζομαι διαβατήριο για την ημερήσια εκδρομή στο Μπόντρουμ;
        english: Do I need a passport for the day trip to Bodrum?
        responses:
          - target: Ναι, περνάτε σύνορα.
            meaning: Yes, you cross a border.
          - target: Ναι, ελάτε μία ώρα πριν για τον έλεγχο.
            meaning: Yes, come an hour early for the checks.
      nisyros:
        target: Η εκδρομή στη Νίσυρο περιλαμβάνει το ηφαίστειο;
        english: Does the Nisyros trip include the volcano?
        responses:
          - target: Το λεωφορείο ναι, την είσοδο όχι.
            meaning: The bus, yes, but not admission.
          - target: Πληρώνεται χωριστά στο νησί.
            meaning: It’s paid separately on the island.
      three-islands:
        target: Ποια είναι τα τρία νησιά της κρουαζιέρας;
        english: Which are the three islands on the cruise?
        responses:
          - target: Κάλυμνος, Ψέριμος και Πλάτη.
            meaning: Kalymnos, Pserimos and Plati.
          - target: Ελάτε να σας τα δείξω στον χάρτη.
            meaning: Come, I’ll show you them on the map.
      patmos:
        target: Πού δένει το καταμαράν για Πάτμο;
        english: Where does the Patmos catamaran dock?
        responses:
          - target: Κάτω από το κάστρο.
            meaning: Below the castle.
          - target: Ρωτήστε το λιμεναρχείο, αλλάζει.
            meaning: Ask the port authority. It varies.
  airport:
    name: Kos International Airport
    localName: Αεροδρόμιο Κω Ιπποκράτης
    scenario: airport
    position: [36.801, 27.0895]
    matchRadiusM: 1100
    note: >-
      The airport is in the middle of the island near Antimachia, well away from Kos town. Buses are infrequent outside summer, so ask “Póte
      févgi to leoforío?” before leaving the terminal. Name your resort at the taxi rank and check the fare first.
    phrases:
      kalymnos:
        target: Πώς πάω στο Μαστιχάρι για το καράβι της Καλύμνου;
        english: How do I get to Mastichari for the Kalymnos boat?
        responses:
          - target: Με ταξί, δέκα λεπτά.
            meaning: By taxi, ten minutes.
          - target: Περνάει και το λεωφορείο για την πόλη.
            meaning: The bus to town goes through it too.
      kardamena:
        target: Είναι κοντά η Καρδάμαινα;
        english: Is Kardamena close?
        responses:
          - target: Εφτά χιλιόμετρα περίπου.
            meaning: About seven kilometres.
          - target: Ναι, σε δέκα λεπτά είστε εκεί.
            meaning: Yes, you’ll be there in ten minutes.
      kefalos:
        target: Το λεωφορείο για Κέφαλο μπαίνει στο αεροδρόμιο;
        english: Does the Kefalos bus come into the airport?
        responses:
          - target: Κάποια σταματούν στον κυκλικό κόμβο.
            meaning: Some stop at the roundabout.
          - target: Ναι, προσέξτε μόνο την κατεύθυνση.
            meaning: Yes, just check the direction.
      town:
        answerInput: number
        target: Πόσο μακριά πέφτει η πόλη της Κω;
        english: How far away is Kos town?
        responses:
          - target: Είκοσι πέντε χιλιόμετρα.
            meaning: Twenty-five kilometres.
          - target: Μισή ώρα με ταξί.
            meaning: Half an hour by taxi.
  therma:
    name: Therma Beach
    localName: Θερμά
    kind: Hot Spring
    scenario: beach
    position: [36.8455, 27.316]
    matchRadiusM: 250
    note: >-
      A hot spring runs into a ring of boulders at the sea’s edge. A steep track leads down beneath unstable cliffs. The water is scalding
      near the source, so test it first.
    phrases:
      hot:
        target: Σε ποιο σημείο καίει λιγότερο το νερό;
        english: Where is the water least hot?
        responses:
          - target: Κοντά στις πέτρες, που μπαίνει η θάλασσα.
            meaning: Near the rocks, where the sea comes in.
          - target: Μακριά από την πηγή.
            meaning: Away from the spring.
      time:
        answerInput: number
        target: Πόση ώρα να μείνω στη ζεστή γούρνα;
        english: How long should I stay in the hot pool?
        responses:
          - target: Λίγο, βγείτε αν ζαλιστείτε.
            meaning: Not long. Get out if you feel dizzy.
          - target: Αν έχετε καρδιά ή πίεση, μην μπείτε.
            meaning: If you have heart or blood pressure trouble, don’t go in.
      silver:
        target: Μαυρίζουν τα ασημένια κοσμήματα από το θειάφι;
        english: Does the sulphur blacken silver jewellery?
        responses:
          - target: Ναι, καλύτερα να τα βγάλετε.
            meaning: Yes, you’d better take it off.
          - target: Αμέσως, και μυρίζει το μαγιό.
            meaning: At once, and your swimsuit will smell.
      bus:
        target: Το αστικό για την πόλη φεύγει από τον δρόμο πάνω;
        english: Does the town bus leave from the road above?
        responses:
          - target: Ναι, δίπλα στην καντίνα.
            meaning: Yes, beside the snack van.
          - target: Ναι, υπολογίστε ένα τέταρτο ανηφόρα.
            meaning: Yes, allow fifteen minutes for the climb.
  agios-stefanos:
    name: Agios Stefanos Beach
    localName: Παραλία Αγίου Στεφάνου
    scenario: beach
    position: [36.7465, 26.9895]
    matchRadiusM: 300
    note: >-
      The ruins of two early basilicas stand right on the sand near Kefalos. The islet of Kastri, with its blue and white chapel, lies just
      offshore. Keep towels off the ancient walls.
    phrases:
      islet:
        target: Μπορώ να πάω κολυμπώντας στο Καστρί;
        english: Can I swim to Kastri?
        responses:
          - target: Αν κολυμπάτε καλά, ναι.
            meaning: If you’re a good swimmer, yes.
          - target: Πάρτε καλύτερα θαλάσσιο ποδήλατο.
            meaning: Better take a pedalo.
      windsurf:
        target: Πού κάνουν ιστιοσανίδα στον κόλπο της Κεφάλου;
        english: Where do people windsurf in Kefalos bay?
        responses:
          - target: Πιο δυτικά, έχει σχολές.
            meaning: Further west. There are schools.
          - target: Εκεί, αλλά ο αέρας σε βγάζει στα ανοιχτά.
            meaning: Over there, but the wind blows you out to sea.
      basilicas:
        isSmallTalk: true
        target: Τι είναι οι κολόνες πάνω στην παραλία;
        english: What are the columns on the beach?
        responses:
          - target: Παλαιοχριστιανικές βασιλικές.
            meaning: Early Christian basilicas.
          - target: Εκκλησίες του πέμπτου αιώνα περίπου.
            meaning: Churches from about the fifth century.
      bell:
        isSmallTalk: true
        target: Χτυπάνε την καμπάνα όσοι φτάνουν στο νησάκι;
        english: Do people ring the bell when they reach the islet?
        responses:
          - target: Πολλοί, αλλά με σεβασμό.
            meaning: Many do, but respectfully.
          - target: Μία φορά φτάνει, είναι εκκλησία.
            meaning: Once is enough. It’s a church.
  antimachia-castle:
    name: Antimachia Castle
    localName: Κάστρο Αντιμάχειας
    kind: Castle
    scenario: outdoor_sight
    position: [36.8045, 27.129]
    matchRadiusM: 220
    note: >-
      The Knights’ great inland fortress encloses a ruined village and two chapels. It is open ground with uncovered cisterns, so watch
      children. There are no facilities.
    phrases:
      windmill:
        target: Πού είναι ο παλιός ανεμόμυλος της Αντιμάχειας;
        english: Where is Antimachia’s old windmill?
        responses:
          - target: Μέσα στο χωριό.
            meaning: In the village.
          - target: Απέναντι από το παραδοσιακό σπίτι.
            meaning: Opposite the traditional house.
      arms:
        isSmallTalk: true
        target: Ποιανού είναι το οικόσημο πάνω από την πύλη;
        english: Whose coat of arms is over the gate?
        responses:
          - target: Ενός Μεγάλου Μαγίστρου.
            meaning: A Grand Master’s.
          - target: Των Ιπποτών της Ρόδου.
            meaning: The Knights of Rhodes’.
      village:
        isSmallTalk: true
        target: Υπήρχε χωριό μέσα στα τείχη;
        english: Was there a village inside the walls?
        responses:
          - target: Ναι, ως τον δέκατο ένατο αιώνα.
            meaning: Yes, until the nineteenth century.
          - target: Ναι, για τον φόβο των πειρατών.
            meaning: Yes, for fear of pirates.
      nisyros:
        isSmallTalk: true
        target: Το νησί απέναντι από την Καρδάμαινα είναι η Νίσυρος;
        english: Is the island opposite Kardamena Nisyros?
        responses:
          - target: Ναι, και το άσπρο είναι το Γυαλί.
            meaning: Yes, and the white one is Gyali.
          - target: Ναι, αυτό με το ηφαίστειο.
            meaning: Yes, the one with the volcano.
  municipal-market:
    name: Kos Municipal Market
    localName: Δημοτική Αγορά Κω
    kind: Market
    scenario: market
    position: [36.8927, 27.2884]
    matchRadiusM: 50
    note: >-
      The Italian-era market hall on Eleftherias Square now sells mainly herbs, honey and sweets. Much is packed as gifts. Read the label if
      you want something made on the island.
    phrases:
      tomato:
        target: Έχετε γλυκό ντοματάκι της Κω;
        english: Do you have the Kos tomato preserve?
        responses:
          - target: Ναι, με αμύγδαλο μέσα.
            meaning: Yes, with an almond inside.
          - target: Στα βάζα, δίπλα στο μέλι.
            meaning: In the jars, next to the honey.
      cinnamon:
        target: Πώς πίνεται η κανελάδα;
        english: How do you drink the cinnamon cordial?
        responses:
          - target: Με κρύο νερό και πάγο.
            meaning: With cold water and ice.
          - target: Ένα δάχτυλο σιρόπι, το υπόλοιπο νερό.
            meaning: A finger of syrup and the rest water.
      wine-cheese:
        target: Πού θα βρω τυρί της πόσας;
        english: Where will I find the wine-soaked possa cheese?
        responses:
          - target: Το κρασοτύρι; Σε τυροκομείο ή σούπερ μάρκετ.
            meaning: The wine cheese? At a dairy or a supermarket.
          - target: Ρωτήστε στο ψυγείο, στο βάθος.
            meaning: Ask at the chiller at the back.
      sponges:
        target: Τα σφουγγάρια είναι από την Κάλυμνο;
        english: Are the sponges from Kalymnos?
        responses:
          - target: Αυτά ναι, τα σκούρα κρατάνε περισσότερο.
            meaning: These are. The dark ones last longer.
          - target: Εκεί τα επεξεργάζονται.
            meaning: That’s where they’re processed.
