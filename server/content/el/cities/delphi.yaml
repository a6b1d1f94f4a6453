name: Delphi
localName: Δελφοί
countryCode: GR
position: [38.48, 22.494]
radiusKm: 28
venues:
  sanctuary-of-apollo:
    name: Archaeological Site of Delphi
    localName: Αρχαιολογικός Χώρος Δελφών
    scenario: archaeological_site
    position: [38.4822, 22.5011]
    matchRadiusM: 280
    note: >-
      The Sacred Way zigzags up to the Temple of Apollo, the theatre and finally the stadium. It is a real climb, so start early. Upper
      sections sometimes close because of falling rocks.
    phrases:
      stadium-path-open:
        target: Είναι ανοιχτό σήμερα το μονοπάτι για το στάδιο;
        english: Is the path to the stadium open today?
        responses:
          - target: Ναι, αλλά πάρτε νερό μαζί σας.
            meaning: Yes, but take water with you.
          - target: Όχι, σήμερα μπορείτε να πάτε μόνο μέχρι το θέατρο.
            meaning: No, today you can only go as far as the theatre.
      stadium:
        answerInput: number
        target: Πόση ανηφόρα μένει ως το στάδιο;
        english: How much more climbing is it to the stadium?
        responses:
          - target: Ένα τέταρτο από το θέατρο.
            meaning: A quarter of an hour from the theatre.
          - target: Μην ανεβείτε, είναι κλειστό σήμερα.
            meaning: Don’t go up. It’s closed today.
      treasury:
        target: Ποιος είναι ο Θησαυρός των Αθηναίων;
        english: Which is the Treasury of the Athenians?
        responses:
          - target: Το μικρό κτίριο με τις δύο κολόνες.
            meaning: The small building with two columns.
          - target: Αυτός στη στροφή της Ιεράς Οδού.
            meaning: The one at the bend of the Sacred Way.
      pythia:
        isSmallTalk: true
        target: Πού καθόταν η Πυθία;
        english: Where did the Pythia sit?
        responses:
          - target: Στο άδυτο, μέσα στον ναό.
            meaning: In the inner sanctum of the temple.
          - target: Στο βάθος του ναού, δεν σώζεται το σημείο.
            meaning: At the back of the temple. The spot hasn’t survived.
      navel:
        isSmallTalk: true
        target: Αυτή η πέτρα είναι ο ομφαλός της γης;
        english: Is this stone the navel of the earth?
        responses:
          - target: Ένας από αυτούς, ο σκαλιστός είναι στο μουσείο.
            meaning: One of them. The carved one is in the museum.
          - target: Ναι, εδώ συναντήθηκαν οι αετοί του Δία.
            meaning: Yes, Zeus’s eagles met here.
      maxim:
        isSmallTalk: true
        target: Πού ήταν γραμμένο το γνώθι σαυτόν;
        english: Where was “Know thyself” written?
        responses:
          - target: Στην είσοδο του ναού.
            meaning: At the temple entrance.
          - target: Στον πρόναο, αλλά δεν σώθηκε.
            meaning: In the porch, but it hasn’t survived.
  museum:
    name: Delphi Archaeological Museum
    localName: Αρχαιολογικό Μουσείο Δελφών
    scenario: museum
    position: [38.4803, 22.4998]
    matchRadiusM: 70
    note: >-
      The museum lies between the village and the site and shows the offerings made to the oracle. The bronze Charioteer has the last room
      to himself. Save the museum for the hottest part of the day.
    phrases:
      charioteer:
        target: Ο Ηνίοχος είναι στην τελευταία αίθουσα;
        english: Is the Charioteer in the last room?
        responses:
          - target: Ναι, προσέξτε τα μάτια του.
            meaning: Yes, look at his eyes.
          - target: Ναι, πάρτε τις αίθουσες με τη σειρά.
            meaning: Yes, follow the rooms in order.
      hymns:
        target: Πού είναι οι ύμνοι με τις αρχαίες νότες;
        english: Where are the hymns with the ancient notation?
        responses:
          - target: Σε δύο πλάκες στον τοίχο.
            meaning: On two slabs on the wall.
          - target: Εδώ, οι νότες είναι τα γράμματα πάνω από τους στίχους.
            meaning: Here. The notes are the letters above the verses.
      sphinx:
        isSmallTalk: true
        target: Πόσο ψηλά στεκόταν η Σφίγγα των Ναξίων;
        english: How high did the Naxian Sphinx stand?
        responses:
          - target: Σε κολόνα δέκα μέτρων.
            meaning: On a ten-metre column.
          - target: Πάνω από δώδεκα μέτρα συνολικά.
            meaning: Over twelve metres in all.
      twins:
        isSmallTalk: true
        target: Οι δίδυμοι κούροι είναι ο Κλέοβις και ο Βίτων;
        english: Are the twin statues Kleobis and Biton?
        responses:
          - target: Έτσι τους λέμε.
            meaning: That’s what we call them.
          - target: Ίσως, άλλοι λένε οι Διόσκουροι.
            meaning: Perhaps. Others say the Dioscuri.
  tholos:
    name: Sanctuary of Athena Pronaia
    localName: Ιερό Αθηνάς Προναίας
    scenario: archaeological_site
    position: [38.4802, 22.508]
    matchRadiusM: 150
    note: >-
      The round Tholos of the postcards stands below the road, apart from the main site. Walk east past the Castalian Spring, watching for
      traffic. Access is sometimes restricted.
    phrases:
      spring:
        target: Πίνεται το νερό της Κασταλίας;
        english: Can you drink from the Castalian Spring?
        responses:
          - target: Η αρχαία κρήνη είναι περιφραγμένη.
            meaning: The ancient fountain is fenced off.
          - target: Δεν το εγγυώμαι, πάρτε εμφιαλωμένο.
            meaning: I can’t vouch for it. Get bottled.
      purpose:
        isSmallTalk: true
        target: Ξέρουμε σε τι χρησίμευε η Θόλος;
        english: Do we know what the Tholos was for?
        responses:
          - target: Όχι, παραμένει μυστήριο.
            meaning: No, it remains a mystery.
          - target: Υπάρχουν μόνο θεωρίες.
            meaning: There are only theories.
      name:
        isSmallTalk: true
        target: Γιατί τη λένε Προναία;
        english: Why is she called Pronaia?
        responses:
          - target: Γιατί είναι πριν από τον ναό του Απόλλωνα.
            meaning: Because she comes before Apollo’s temple.
          - target: Τη συναντούσαν πρώτη οι προσκυνητές.
            meaning: Pilgrims came to her first.
      gymnasium:
        isSmallTalk: true
        target: Τα ερείπια πιο πέρα είναι το γυμνάσιο;
        english: Are the ruins further along the gymnasium?
        responses:
          - target: Ναι, με τη στρογγυλή πισίνα.
            meaning: Yes, with the round pool.
          - target: Ναι, φαίνεται καλά από τον δρόμο.
            meaning: Yes, you get a good view from the road.
  hosios-loukas:
    name: Hosios Loukas Monastery
    localName: Μονή Οσίου Λουκά
    kind: Monastery
    scenario: place_of_worship
    position: [38.3952, 22.7465]
    matchRadiusM: 180
    note: >-
      This eleventh-century monastery near Distomo has some of the finest Byzantine mosaics in Greece. Monks still live here, so dress
      modestly. You need a car or taxi.
    phrases:
      crypt:
        target: Η κρύπτη με τις τοιχογραφίες έχει άλλη είσοδο;
        english: Does the frescoed crypt have a separate entrance?
        responses:
          - target: Ναι, από το πλάι του ναού.
            meaning: Yes, at the side of the church.
          - target: Ναι, απέξω, προσοχή στο κεφάλι.
            meaning: Yes, outside. Mind your head.
      washing:
        target: Πού είναι το ψηφιδωτό με τον Νιπτήρα;
        english: Where is the mosaic of the Washing of the Feet?
        responses:
          - target: Στον νάρθηκα, αριστερά.
            meaning: In the narthex, on the left.
          - target: Μόλις μπείτε, κοιτάξτε ψηλά.
            meaning: As soon as you enter, look up.
      evangelist:
        isSmallTalk: true
        target: Ο Όσιος Λουκάς είναι ο ευαγγελιστής ή κάποιος άλλος;
        english: Is Hosios Loukas Luke the Evangelist or someone else?
        responses:
          - target: Άλλος, ένας ντόπιος ασκητής.
            meaning: Another, a local hermit.
          - target: Ο Λουκάς ο Στειριώτης, του δέκατου αιώνα.
            meaning: Luke of Steiri, from the tenth century.
      two-churches:
        isSmallTalk: true
        target: Ποια από τις δύο εκκλησίες είναι η παλιότερη;
        english: Which of the two churches is older?
        responses:
          - target: Η μικρή, της Παναγίας.
            meaning: The small one, the Virgin’s.
          - target: Αυτή με τα διακοσμητικά τούβλα.
            meaning: The one with the decorative brickwork.
  sikelianos-museum:
    name: Museum of Delphic Festivals
    localName: Μουσείο Δελφικών Εορτών
    scenario: museum
    position: [38.48, 22.4905]
    matchRadiusM: 200
    note: >-
      The stone house of the poet Angelos Sikelianos and Eva Palmer stands above the village. It recalls their revival of ancient drama at
      Delphi in 1927. Hours are irregular, so ask before walking up.
    phrases:
      poems:
        target: Μπορώ να βρω ποιήματα του Σικελιανού μεταφρασμένα;
        english: Can I find Sikelianos’s poems in translation?
        responses:
          - target: Ναι, υπάρχουν στα αγγλικά.
            meaning: Yes, they exist in English.
          - target: Σε βιβλιοπωλείο της Αθήνας πιο εύκολα.
            meaning: More easily in an Athens bookshop.
      loom:
        isSmallTalk: true
        target: Σε αυτόν τον αργαλειό ύφαινε η Εύα;
        english: Did Eva weave on this loom?
        responses:
          - target: Ναι, τα κοστούμια του χορού.
            meaning: Yes, the chorus’s costumes.
          - target: Ναι, και τα δικά της ρούχα.
            meaning: Yes, and her own clothes.
      play:
        isSmallTalk: true
        target: Ποιο έργο ανέβασαν στις πρώτες Δελφικές Εορτές;
        english: Which play did they stage at the first Delphic Festival?
        responses:
          - target: Τον Προμηθέα Δεσμώτη.
            meaning: Prometheus Bound.
          - target: Αισχύλο, στο αρχαίο θέατρο.
            meaning: Aeschylus, in the ancient theatre.
      olives:
        isSmallTalk: true
        target: Εκείνος είναι ο ελαιώνας της Άμφισσας;
        english: Is that the olive grove of Amfissa?
        responses:
          - target: Ναι, φτάνει ως τη θάλασσα.
            meaning: Yes, it reaches the sea.
          - target: Ναι, και στο βάθος η Ιτέα.
            meaning: Yes, with Itea in the distance.
  corycian-cave:
    name: Corycian Cave
    localName: Κωρύκειο Άντρο
    kind: Cave
    scenario: outdoor_sight
    position: [38.515, 22.5207]
    matchRadiusM: 250
    note: >-
      This huge cave high on Parnassus was sacred to Pan and the nymphs. It is unstaffed and unlit, at the end of a dirt road. Ask locally
      about conditions and do not go in alone.
    phrases:
      road:
        target: Ανεβαίνει απλό αυτοκίνητο ως το σπήλαιο;
        english: Can an ordinary car get up to the cave?
        responses:
          - target: Σιγά σιγά, αν είναι στεγνά.
            meaning: Slowly, if it’s dry.
          - target: Καλύτερα αφήστε το κάτω και περπατήστε.
            meaning: Better to leave it below and walk.
      deep:
        target: Πόσο βαθιά μπορούμε να μπούμε χωρίς εξοπλισμό;
        english: How far in can we go without equipment?
        responses:
          - target: Μόνο στην πρώτη αίθουσα.
            meaning: Only the first chamber.
          - target: Όσο φτάνει το φως, μετά γλιστράει.
            meaning: As far as the daylight. Then it’s slippery.
      trail:
        answerInput: number
        target: Πόσες ώρες είναι το αρχαίο μονοπάτι για τους Δελφούς;
        english: How many hours is the ancient path to Delphi?
        responses:
          - target: Τρεις με τέσσερις, κατηφορικά.
            meaning: Three to four, downhill.
          - target: Πολλές, μην ξεκινήσετε απόγευμα.
            meaning: Many. Don’t set off in the afternoon.
      pan:
        isSmallTalk: true
        target: Εδώ λάτρευαν τον Πάνα;
        english: Was Pan worshipped here?
        responses:
          - target: Ναι, μαζί με τις Νύμφες.
            meaning: Yes, along with the nymphs.
          - target: Ναι, βρέθηκαν χιλιάδες αφιερώματα.
            meaning: Yes, thousands of offerings were found.
  galaxidi-museum:
    name: Nautical Museum of Galaxidi
    localName: Ναυτικό Μουσείο Γαλαξιδίου
    scenario: museum
    position: [38.3764, 22.3857]
    matchRadiusM: 130
    note: >-
      Galaxidi was a great sailing-ship town, and its museum is filled with captains’ gifts. Ask for the “Naftikó Mousío” in the lanes above
      the harbour. Many exhibits came from local families, so ask the attendant whose ships the figureheads belonged to.
    phrases:
      english-leaflet:
        target: Έχετε κάτι στα αγγλικά για τα καράβια;
        english: Do you have anything in English about the ships?
        responses:
          - target: Ναι, πάρτε αυτό το φυλλάδιο.
            meaning: Yes, take this leaflet.
          - target: Όχι, αλλά μπορώ να σας εξηγήσω.
            meaning: No, but I can explain them to you.
      figureheads:
        isSmallTalk: true
        target: Από ποια καράβια είναι τα ακρόπρωρα;
        english: Which ships are the figureheads from?
        responses:
          - target: Από γαλαξιδιώτικα ιστιοφόρα.
            meaning: From Galaxidi sailing ships.
          - target: Το όνομα είναι γραμμένο κάτω από το καθένα.
            meaning: The name is written under each.
      portraits:
        isSmallTalk: true
        target: Ποιος ζωγράφιζε τα πορτρέτα των πλοίων;
        english: Who painted the ship portraits?
        responses:
          - target: Ζωγράφοι στα ξένα λιμάνια.
            meaning: Painters in foreign ports.
          - target: Κυρίως Ιταλοί, με παραγγελία του καπετάνιου.
            meaning: Mostly Italians, commissioned by the captain.
      steam:
        isSmallTalk: true
        target: Γιατί παρήκμασε ο στόλος του Γαλαξιδιού;
        english: Why did Galaxidi’s fleet decline?
        responses:
          - target: Ήρθαν τα ατμόπλοια.
            meaning: Steamships arrived.
          - target: Οι καπετάνιοι έμειναν πιστοί στα πανιά.
            meaning: The captains stayed loyal to sail.
      flour:
        isSmallTalk: true
        target: Πότε γίνεται ο αλευροπόλεμος;
        english: When is the flour war?
        responses:
          - target: Την Καθαρά Δευτέρα.
            meaning: On Clean Monday, the start of Lent.
          - target: Μετά τις Απόκριες, φορέστε παλιά ρούχα!
            meaning: After Carnival. Wear old clothes!
