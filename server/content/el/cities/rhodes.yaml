name: Rhodes
localName: Ρόδος
countryCode: GR
position: [36.3, 28.09]
radiusKm: 40
venues:
  grand-master:
    name: Palace of the Grand Master
    localName: Παλάτι του Μεγάλου Μαγίστρου
    kind: Palace
    scenario: museum
    position: [36.4457, 28.2241]
    matchRadiusM: 100
    note: >-
      The Knights’ citadel was rebuilt by the Italians in the 1930s. Locals call it the “Kastéllo”. Take the steep main staircase slowly,
      keep behind the ropes round the mosaics from Kos, and ask at the desk whether the walls are open.
    phrases:
      walls:
        target: Από εδώ ξεκινάει ο περίπατος στα τείχη;
        english: Does the walk on the walls start here?
        responses:
          - target: Ναι, με ξεχωριστό εισιτήριο.
            meaning: Yes, with a separate ticket.
          - target: Ναι, αλλά ανοίγει μόνο λίγες ώρες.
            meaning: Yes, but it only opens for a few hours.
      medusa:
        target: Σε ποια αίθουσα είναι η Μέδουσα;
        english: Which room is the Medusa in?
        responses:
          - target: Πάνω, κοιτάτε το δάπεδο.
            meaning: Upstairs. Watch the floor.
          - target: Λίγο μετά τον Λαοκόοντα.
            meaning: A little after the Laocoön.
      mosaics:
        isSmallTalk: true
        target: Είναι αλήθεια ότι τα ψηφιδωτά ήρθαν από την Κω;
        english: Is it true that the mosaics came from Kos?
        responses:
          - target: Ναι, τα μετέφεραν οι Ιταλοί.
            meaning: Yes, the Italians moved them.
          - target: Τα περισσότερα, μην τα πατάτε.
            meaning: Most of them. Don’t step on them.
      original:
        isSmallTalk: true
        target: Τι έμεινε από το παλάτι των Ιπποτών;
        english: What remains of the Knights’ palace?
        responses:
          - target: Κυρίως η πύλη και το ισόγειο.
            meaning: Mainly the gate and the ground floor.
          - target: Λίγα, το κατέστρεψε μια έκρηξη.
            meaning: Little. An explosion destroyed it.
  archaeological-museum:
    name: Archaeological Museum of Rhodes
    localName: Αρχαιολογικό Μουσείο Ρόδου
    scenario: museum
    position: [36.4448, 28.2272]
    matchRadiusM: 70
    note: >-
      The museum fills the Knights’ medieval hospital at the foot of their street. Do not miss the great ward upstairs or the gardens
      behind. The route is a maze, so ask.
    phrases:
      aphrodite:
        target: Πού είναι η μικρή Αφροδίτη που λούζεται;
        english: Where is the small bathing Aphrodite?
        responses:
          - target: Πάνω, προς τον κήπο.
            meaning: Upstairs, towards the garden.
          - target: Σε γυάλινη προθήκη, στα γλυπτά.
            meaning: In a glass case, among the sculptures.
      ward:
        isSmallTalk: true
        target: Εδώ νοσήλευαν τους αρρώστους οι Ιππότες;
        english: Did the Knights nurse the sick here?
        responses:
          - target: Ναι, σε αυτόν τον μεγάλο θάλαμο.
            meaning: Yes, in this great ward.
          - target: Ναι, και τους προσκυνητές.
            meaning: Yes, and pilgrims too.
      colossus:
        isSmallTalk: true
        target: Σώζεται τίποτα από τον Κολοσσό;
        english: Does anything survive of the Colossus?
        responses:
          - target: Ούτε ένα κομμάτι.
            meaning: Not a single piece.
          - target: Όχι, αλλά έχουμε ένα κεφάλι του Ήλιου.
            meaning: No, but we have a head of Helios.
      balls:
        isSmallTalk: true
        target: Τι είναι οι πέτρινες μπάλες στην αυλή;
        english: What are the stone balls in the courtyard?
        responses:
          - target: Βλήματα από πολιορκίες.
            meaning: Missiles from sieges.
          - target: Τις πετούσαν με καταπέλτες.
            meaning: They were thrown by catapults.
  lindos-acropolis:
    name: Acropolis of Lindos
    localName: Ακρόπολη Λίνδου
    scenario: archaeological_site
    position: [36.0914, 28.0883]
    matchRadiusM: 160
    note: >-
      A temple of Athena stands inside the Knights’ walls, high above the white village. Lindos is one of the hottest places in Greece, so
      climb early. Many edges have no rail.
    phrases:
      on-foot:
        target: Προτιμώ να ανέβω χωρίς γαϊδουράκι.
        english: I’d rather go up without a donkey.
        responses:
          - target: Ένα τέταρτο είναι, από τα σκαλιά.
            meaning: It’s a quarter of an hour by the steps.
          - target: Τότε ακολουθήστε τις ταμπέλες.
            meaning: Then follow the signs.
      ship:
        target: Πού βρίσκεται το πλοίο που είναι σκαλισμένο στον βράχο;
        english: Where is the ship carved in the rock?
        responses:
          - target: Στη βάση της μεγάλης σκάλας.
            meaning: At the foot of the big staircase.
          - target: Μόλις το περάσατε, αριστερά.
            meaning: You’ve just passed it, on the left.
      bay:
        target: Από πού φαίνεται ο κόλπος σε σχήμα καρδιάς;
        english: Where can you see the heart-shaped bay from?
        responses:
          - target: Πίσω από τον ναό.
            meaning: Behind the temple.
          - target: Από τη νότια άκρη, μη σκύβετε.
            meaning: From the south edge. Don’t lean over.
      athena:
        target: Ο ναός της Λινδίας Αθηνάς είναι στην κορυφή;
        english: Is the temple of Athena Lindia at the top?
        responses:
          - target: Ναι, στην άκρη του γκρεμού.
            meaning: Yes, on the cliff edge.
          - target: Ναι, μετά τη μεγάλη στοά.
            meaning: Yes, past the great stoa.
  kamiros:
    name: Ancient Kamiros
    localName: Αρχαία Κάμειρος
    scenario: archaeological_site
    position: [36.3365, 27.9212]
    matchRadiusM: 250
    note: >-
      A whole Hellenistic town plan is laid out on a hillside above the west coast. Walk up the main street for the best view. Buses stop on
      the coast road, well below the gate.
    phrases:
      houses:
        target: Μπορούμε να περπατήσουμε ανάμεσα στα σπίτια;
        english: May we walk among the houses?
        responses:
          - target: Ναι, όπου δεν έχει σκοινί.
            meaning: Yes, wherever there’s no rope.
          - target: Ναι, αλλά όχι πάνω στους τοίχους.
            meaning: Yes, but not on the walls.
      skala:
        target: Η Σκάλα Καμείρου είναι εδώ κοντά;
        english: Is Kamiros Skala near here?
        responses:
          - target: Όχι, δεκαπέντε χιλιόμετρα νότια.
            meaning: No, fifteen kilometres south.
          - target: Είναι άλλο μέρος, για το καραβάκι της Χάλκης.
            meaning: It’s another place, for the Halki boat.
      cistern:
        isSmallTalk: true
        target: Πώς έφτανε το νερό στην Κάμειρο;
        english: How did water reach Kamiros?
        responses:
          - target: Από τη δεξαμενή στην κορυφή.
            meaning: From the cistern at the top.
          - target: Με πήλινους σωλήνες, φαίνονται ακόμα.
            meaning: Through clay pipes. You can still see them.
      abandoned:
        isSmallTalk: true
        target: Γιατί εγκαταλείφθηκε η πόλη;
        english: Why was the town abandoned?
        responses:
          - target: Τη χτύπησαν σεισμοί.
            meaning: It was hit by earthquakes.
          - target: Ο κόσμος έφυγε σιγά σιγά για τη Ρόδο.
            meaning: People gradually left for Rhodes town.
  rhodes-acropolis:
    name: Acropolis of Rhodes
    localName: Ακρόπολη Ρόδου
    scenario: archaeological_site
    position: [36.44, 28.2107]
    matchRadiusM: 300
    note: >-
      Locals call this hill Monte Smith, after a British admiral. Use that name with a taxi driver, or you may be offered Lindos. Come in
      the evening, and give way to the joggers in the ancient stadium.
    phrases:
      stadium:
        target: Από πού κατεβαίνω στο αρχαίο στάδιο;
        english: How do I get down to the ancient stadium?
        responses:
          - target: Από τα σκαλιά δίπλα στο ωδείο.
            meaning: By the steps beside the odeon.
          - target: Μέσα από τις ελιές.
            meaning: Through the olive trees.
      smith:
        target: Αυτός ο λόφος είναι το Μόντε Σμιθ;
        english: Is this hill Monte Smith?
        responses:
          - target: Ναι, έτσι τον ξέρουν όλοι.
            meaning: Yes, that’s how everyone knows it.
          - target: Ναι, επίσημα Άγιος Στέφανος.
            meaning: Yes, officially Agios Stefanos.
      apollo:
        isSmallTalk: true
        target: Οι κολόνες ανήκουν στον ναό του Απόλλωνα;
        english: Do the columns belong to the Temple of Apollo?
        responses:
          - target: Ναι, του Πυθίου.
            meaning: Yes, Pythian Apollo.
          - target: Ναι, τις έστησαν ξανά οι Ιταλοί.
            meaning: Yes, the Italians put them back up.
      turkey:
        isSmallTalk: true
        target: Τα βουνά απέναντι είναι η Τουρκία;
        english: Are those mountains across the water in Turkey?
        responses:
          - target: Ναι, και αριστερά η Σύμη.
            meaning: Yes, with Symi on the left.
          - target: Ναι, είναι πολύ κοντά.
            meaning: Yes, it’s very close.
  kallithea-springs:
    name: Kallithea Springs
    localName: Πηγές Καλλιθέας
    kind: Historic Spa
    scenario: beach
    position: [36.3775, 28.2378]
    matchRadiusM: 200
    note: >-
      The Italians built this domed spa in the 1920s beside a rocky cove. Pay at the gate, and bring water shoes, as you swim off rocks in
      the sea rather than in spring water. Ask “Échei gámo símera?”, since weddings close parts of it.
    phrases:
      rotunda:
        target: Μπορούμε να μπούμε στη ροτόντα με μαγιό;
        english: Can we go into the rotunda in swimwear?
        responses:
          - target: Ρίξτε κάτι πάνω σας.
            meaning: Put something on top.
          - target: Τώρα όχι, έχει γάμο.
            meaning: Not now, there’s a wedding.
      ladder:
        target: Έχει σκαλίτσα για τη θάλασσα στον όρμο;
        english: Is there a ladder into the sea in the cove?
        responses:
          - target: Ναι, δίπλα στο καφέ.
            meaning: Yes, beside the café.
          - target: Μπαίνετε και από τη μικρή παραλία.
            meaning: You can get in from the little beach too.
      water:
        isSmallTalk: true
        target: Τρέχει ακόμα το ιαματικό νερό;
        english: Does the healing water still flow?
        responses:
          - target: Όχι, δεν γίνονται πια θεραπείες.
            meaning: No, there are no treatments any more.
          - target: Όχι, τώρα ο κόσμος έρχεται μόνο για μπάνιο.
            meaning: No, now people only come for a swim.
      pebbles:
        isSmallTalk: true
        target: Τα βοτσαλωτά δάπεδα είναι χειροποίητα;
        english: Are the pebble floors handmade?
        responses:
          - target: Ναι, βότσαλο βότσαλο.
            meaning: Yes, pebble by pebble.
          - target: Ναι, είναι ροδίτικη τέχνη.
            meaning: Yes, it’s a Rhodian craft.
  butterflies:
    name: Valley of the Butterflies
    localName: Κοιλάδα των Πεταλούδων
    englishName: Butterfly Valley
    kind: Nature Reserve
    scenario: outdoor_sight
    position: [36.337, 28.062]
    matchRadiusM: 450
    note: >-
      Tiger moths gather in this shaded valley in high summer. They do not feed and flying exhausts them, so never clap or shout to make
      them fly. Outside the season it is simply a woodland walk.
    phrases:
      season:
        target: Έχουν έρθει οι πεταλούδες;
        english: Have the butterflies arrived?
        responses:
          - target: Ναι, είναι χιλιάδες.
            meaning: Yes, there are thousands.
          - target: Όχι ακόμα, από τον Ιούνιο.
            meaning: Not yet. From June.
      spot:
        target: Δεν τις βλέπω, πού κάθονται;
        english: I can’t see them. Where do they settle?
        responses:
          - target: Στους κορμούς, μοιάζουν με φλούδα.
            meaning: On the trunks. They look like bark.
          - target: Στα βράχια, κοντά στο νερό.
            meaning: On the rocks near the water.
      monastery:
        target: Φτάνει το μονοπάτι ως τη μονή Καλόπετρας;
        english: Does the path reach Kalopetra monastery?
        responses:
          - target: Ναι, όλο ανηφόρα.
            meaning: Yes, uphill all the way.
          - target: Ναι, και γυρίζετε από τον ίδιο δρόμο.
            meaning: Yes, and you come back the same way.
      trees:
        isSmallTalk: true
        target: Τι τις τραβάει σε αυτή την κοιλάδα;
        english: What draws them to this valley?
        responses:
          - target: Η δροσιά και το ρετσίνι των δέντρων.
            meaning: The cool and the trees’ resin.
          - target: Η υγρασία, έρχονται να ξεκουραστούν.
            meaning: The moisture. They come to rest.
  mandraki:
    name: Mandraki Harbour
    localName: Μανδράκι
    scenario: boat_cable_car
    position: [36.4495, 28.226]
    matchRadiusM: 280
    note: >-
      Excursion boats line this old harbour, whose entrance is marked by two bronze deer. Crews sell the next day’s trips each evening, so
      compare a few and ask how long you get ashore. For a large ferry, show a taxi driver your ticket, as those use other ports.
    phrases:
      symi:
        target: Η εκδρομή για Σύμη σταματάει στον Πανορμίτη;
        english: Does the Symi trip stop at Panormitis?
        responses:
          - target: Ναι, μία ώρα στο μοναστήρι.
            meaning: Yes, an hour at the monastery.
          - target: Όχι, κάνουμε στάση για μπάνιο.
            meaning: No, we make a swimming stop.
      lindos:
        answerInput: number
        target: Πόση ώρα κάνει το καραβάκι ως τη Λίνδο;
        english: How long does the boat take to Lindos?
        responses:
          - target: Δύο ώρες και κάτι.
            meaning: Just over two hours.
          - target: Τρεις, μαζί με τις βουτιές.
            meaning: Three, including the swims.
      windmills:
        target: Περπατιέται ο μόλος με τους τρεις μύλους;
        english: Can you walk the pier with the three windmills?
        responses:
          - target: Ναι, ως το φρούριο του Αγίου Νικολάου.
            meaning: Yes, as far as Fort Saint Nicholas.
          - target: Ναι, κάντε τον γύρο από δεξιά.
            meaning: Yes, go round to the right.
      colossus:
        isSmallTalk: true
        target: Εκεί που είναι τα ελάφια στεκόταν ο Κολοσσός;
        english: Did the Colossus stand where the deer are?
        responses:
          - target: Έτσι λέει ο θρύλος.
            meaning: So the legend says.
          - target: Μάλλον όχι, κανείς δεν ξέρει πού.
            meaning: Probably not. Nobody knows where.
  airport:
    name: Rhodes International Airport
    localName: Αεροδρόμιο Ρόδου Διαγόρας
    scenario: airport
    position: [36.4015, 28.0905]
    matchRadiusM: 1200
    note: >-
      Diagoras airport is on the west coast at Paradisi. For the east coast, take the bus to Rhodes town and change. Read the posted fares
      at the taxi rank, and confirm yours with “Póso páei?” before loading bags.
    phrases:
      lindos:
        target: Για Λίνδο πρέπει να περάσω από την πόλη;
        english: For Lindos, do I have to go via the town?
        responses:
          - target: Με το λεωφορείο, ναι.
            meaning: By bus, yes.
          - target: Με ταξί πάτε κατευθείαν, σε πενήντα λεπτά.
            meaning: By taxi you go direct, in fifty minutes.
      gate:
        target: Σε ποια πύλη της Παλιάς Πόλης θα με αφήσει το ταξί;
        english: Which Old Town gate will the taxi drop me at?
        responses:
          - target: Στην πιο κοντινή στο κατάλυμα.
            meaning: The one nearest your accommodation.
          - target: Ρωτήστε το ξενοδοχείο ποια βολεύει.
            meaning: Ask your hotel which is best.
      faliraki:
        target: Γράφει ο πίνακας την τιμή για Φαληράκι;
        english: Does the board show the fare to Faliraki?
        responses:
          - target: Ναι, στην αρχή της πιάτσας.
            meaning: Yes, at the head of the rank.
          - target: Ναι, το βράδυ είναι λίγο παραπάνω.
            meaning: Yes. At night it’s a little more.
      kastellorizo:
        target: Από πού φεύγει το μικρό αεροπλάνο για Καστελλόριζο;
        english: Where does the small plane to Kastellorizo leave from?
        responses:
          - target: Από τις πύλες εσωτερικού.
            meaning: From the domestic gates.
          - target: Θα σας πάει λεωφορείο από την πύλη.
            meaning: A bus will take you from the gate.
  kahal-shalom:
    name: Kahal Shalom Synagogue
    localName: Συναγωγή Καχάλ Σαλόμ
    kind: Synagogue
    scenario: place_of_worship
    position: [36.4424, 28.2305]
    matchRadiusM: 50
    note: >-
      The oldest synagogue in Greece stands in the Old Town’s Jewish quarter. Cover your shoulders, and men should take a kippah at the
      door. Speak gently, as many visitors are descendants of those deported in 1944; it is usually shut to sightseers on Saturdays and in
      winter.
    phrases:
      memorial:
        target: Πού είναι το μνημείο του Ολοκαυτώματος;
        english: Where is the Holocaust memorial?
        responses:
          - target: Στην πλατεία Εβραίων Μαρτύρων.
            meaning: In the Square of the Jewish Martyrs.
          - target: Δύο λεπτά από εδώ, η μαύρη στήλη.
            meaning: Two minutes from here, the black column.
      surname:
        target: Ψάχνω ένα επώνυμο από την παλιά Τζουδερία.
        english: I’m looking for a surname from the old Jewish quarter.
        responses:
          - target: Δείτε την πλάκα με τις οικογένειες.
            meaning: Look at the plaque of families.
          - target: Γράψτε το, θα κοιτάξω στο αρχείο.
            meaning: Write it down and I’ll check the archive.
      age:
        isSmallTalk: true
        target: Πότε χτίστηκε η συναγωγή;
        english: When was the synagogue built?
        responses:
          - target: Τον δέκατο έκτο αιώνα.
            meaning: In the sixteenth century.
          - target: Πριν από τεσσερισήμισι αιώνες περίπου.
            meaning: About four and a half centuries ago.
      consul:
        isSmallTalk: true
        target: Υπάρχει κάτι για τον Τούρκο πρόξενο που έσωσε κόσμο;
        english: Is there anything on the Turkish consul who saved people?
        responses:
          - target: Ναι, στο μουσείο, με φωτογραφίες.
            meaning: Yes, in the museum, with photographs.
          - target: Θα σας δείξω τι έχουμε.
            meaning: I’ll show you what we have.
  clock-tower:
    name: Roloi Clock Tower
    localName: Πύργος του Ρολογιού
    kind: Tower
    scenario: attraction
    position: [36.4445, 28.224]
    matchRadiusM: 40
    note: >-
      This privately run tower gives the best view over the Old Town’s roofs. Ask for the “Rolói”, and check whether your ticket includes a
      drink on the terrace. The wooden stairs are very steep, so let people down before you start up.
    phrases:
      stairs:
        target: Είναι πολύ απότομη η ξύλινη σκάλα;
        english: Is the wooden staircase very steep?
        responses:
          - target: Αρκετά, κρατηθείτε καλά.
            meaning: Quite. Hold on tight.
          - target: Ναι, αλλά είναι λίγα τα σκαλιά.
            meaning: Yes, but there aren’t many steps.
      drink:
        target: Το εισιτήριο του πύργου έχει και ποτό;
        english: Does the tower ticket come with a drink?
        responses:
          - target: Ναι, το παίρνετε όταν κατεβείτε.
            meaning: Yes, you have it when you come down.
          - target: Καφέ, χυμό ή μπίρα.
            meaning: Coffee, juice or beer.
      mosque:
        isSmallTalk: true
        target: Το ροζ τζαμί από κάτω είναι του Σουλεϊμάν;
        english: Is the pink mosque down there the Suleiman Mosque?
        responses:
          - target: Ναι, συνήθως είναι κλειστό.
            meaning: Yes, it’s usually closed.
          - target: Ναι, στην κορυφή της Σωκράτους.
            meaning: Yes, at the top of Sokratous Street.
      built:
        isSmallTalk: true
        target: Το ρολόι το έβαλαν οι Οθωμανοί;
        english: Did the Ottomans put up the clock?
        responses:
          - target: Ναι, πάνω σε βυζαντινή βάση.
            meaning: Yes, on a Byzantine base.
          - target: Ναι, ήταν δώρο ενός πασά.
            meaning: Yes, it was a pasha’s gift.
  filerimos:
    name: Filerimos Monastery
    localName: Μονή Φιλερήμου
    kind: Monastery
    scenario: place_of_worship
    position: [36.3995, 28.1437]
    matchRadiusM: 250
    note: >-
      The hilltop holds a restored monastery on the acropolis of ancient Ialysos. Buy a ticket for the monastery and ruins, and cover your
      shoulders for the chapel. For the giant cross, ask for “o stavrós”, and do not chase the peacocks on the way.
    phrases:
      cross:
        target: Ποιος δρόμος πάει στον μεγάλο σταυρό;
        english: Which path goes to the big cross?
        responses:
          - target: Ο Γολγοθάς, με τα κυπαρίσσια.
            meaning: The Calvary walk, with the cypresses.
          - target: Απέναντι από την είσοδο, όλο ευθεία.
            meaning: Opposite the entrance, straight on.
      ialysos:
        target: Πού είναι τα ερείπια της Ιαλυσού;
        english: Where are the ruins of Ialysos?
        responses:
          - target: Μπροστά στην εκκλησία είναι ο αρχαίος ναός.
            meaning: The ancient temple is in front of the church.
          - target: Πάνω τους πατάτε!
            meaning: You’re standing on them!
      liqueur:
        target: Πουλάτε το λικέρ με τα εφτά βότανα;
        english: Do you sell the seven-herb liqueur?
        responses:
          - target: Ρωτήστε στο κιόσκι.
            meaning: Ask at the kiosk.
          - target: Ναι, είναι συνταγή των μοναχών.
            meaning: Yes, it’s the monks’ recipe.
      peacocks:
        isSmallTalk: true
        target: Τσιμπάνε τα παγόνια;
        english: Do the peacocks peck?
        responses:
          - target: Μόνο αν κρατάτε φαγητό.
            meaning: Only if you’re holding food.
          - target: Όχι, αλλά μην τα κυνηγάτε.
            meaning: No, but don’t chase them.
  tsambika:
    name: Tsambika Beach
    localName: Παραλία Τσαμπίκα
    scenario: beach
    position: [36.2295, 28.1485]
    matchRadiusM: 450
    note: >-
      This broad, shallow beach lies under a peak topped by a chapel. Women hoping for a child climb to the chapel in pilgrimage, so cover
      up if you go too. Tell a driver “stin paralía” for the beach, as the chapel has a different turning.
    phrases:
      bus:
        target: Κατεβαίνει το λεωφορείο ως την παραλία της Τσαμπίκας;
        english: Does the bus come right down to Tsambika beach?
        responses:
          - target: Μόνο λίγα τη μέρα.
            meaning: Only a few a day.
          - target: Τα περισσότερα σταματούν πάνω, στην εθνική.
            meaning: Most stop up on the main road.
      chapel:
        answerInput: number
        target: Πόσα σκαλιά έχει ως την Παναγία την Τσαμπίκα;
        english: How many steps are there to the Tsambika chapel?
        responses:
          - target: Γύρω στα τριακόσια.
            meaning: About three hundred.
          - target: Τριακόσια, αλλά πρώτα ανεβαίνετε με αμάξι.
            meaning: Three hundred, but you drive up first.
      dune:
        target: Μπορούν να ανέβουν τα παιδιά στον αμμόλοφο;
        english: Can children climb the sand dune?
        responses:
          - target: Ναι, αλλά το μεσημέρι η άμμος καίει.
            meaning: Yes, but the sand is scorching at midday.
          - target: Ναι, αλλά μακριά από τα βράχια.
            meaning: Yes, but away from the rocks.
      name:
        isSmallTalk: true
        target: Γιατί λένε τόσους Ροδίτες Τσαμπίκο;
        english: Why are so many Rhodians called Tsambikos?
        responses:
          - target: Είναι τάμα στην Παναγία για παιδί.
            meaning: It’s a vow made to the Virgin for a child.
          - target: Κι εμένα έτσι με λένε!
            meaning: That’s my name too!
  anthony-quinn:
    name: Anthony Quinn Bay
    localName: Κόλπος Άντονι Κουίν
    scenario: beach
    position: [36.321, 28.209]
    matchRadiusM: 160
    note: >-
      This narrow green cove is named after the actor, who filmed on Rhodes. It is rock and pebble, with little room, so come early in water
      shoes. Boats anchor in the bay.
    phrases:
      rocks:
        target: Είναι κοφτερά τα βράχια εκεί που μπαίνεις στο νερό;
        english: Are the rocks sharp where you get in?
        responses:
          - target: Ναι, φορέστε παπουτσάκια.
            meaning: Yes, wear water shoes.
          - target: Μπείτε από τα βότσαλα, είναι πιο εύκολα.
            meaning: Go in from the pebbles. It’s easier.
      ladiko:
        target: Το Λαδικό έχει περισσότερο χώρο;
        english: Is there more room at Ladiko?
        responses:
          - target: Λίγο, και έχει άμμο.
            meaning: A little, and it has sand.
          - target: Δοκιμάστε, είναι πίσω από τον λόφο.
            meaning: Try it. It’s behind the hill.
      actor:
        isSmallTalk: true
        target: Ήταν του Άντονι Κουίν ο κόλπος;
        english: Did Anthony Quinn own the bay?
        responses:
          - target: Τον αγόρασε, αλλά η αγορά ακυρώθηκε.
            meaning: He bought it, but the sale was annulled.
          - target: Μεγάλη ιστορία, τελικά όχι.
            meaning: It’s a long story. In the end, no.
      film:
        isSmallTalk: true
        target: Ποια ταινία γύρισαν εδώ;
        english: Which film did they shoot here?
        responses:
          - target: Τα Κανόνια του Ναβαρόνε.
            meaning: The Guns of Navarone.
          - target: Μια πολεμική, το εξήντα.
            meaning: A war film, in 1960.
  mavrikos:
    name: Mavrikos
    localName: Μαυρίκος
    scenario: restaurant
    position: [36.0929, 28.085]
    matchRadiusM: 60
    note: >-
      The same family has run this restaurant on the square in Lindos since the 1930s. Book for the terrace, and ask the waiter “Ti
      protínete?”, as the old Dodecanese recipes are reworked here. Park above the village and walk down.
    phrases:
      after:
        target: Μας κρατάτε τραπέζι για μετά την ακρόπολη;
        english: Could you keep us a table for after the acropolis?
        responses:
          - target: Ναι, κατά τις δύο;
            meaning: Yes, around two?
          - target: Στη βεράντα, με σκιά.
            meaning: On the terrace, in the shade.
      lindian:
        target: Ποιο πιάτο είναι παλιά συνταγή της Λίνδου;
        english: Which dish is an old Lindos recipe?
        responses:
          - target: Θα σας πω τι έχουμε σήμερα.
            meaning: I’ll tell you what we have today.
          - target: Δοκιμάστε τα ρεβίθια μας.
            meaning: Try our chickpeas.
      shrimps:
        target: Έχετε συμιακό γαριδάκι;
        english: Do you have the tiny Symi shrimps?
        responses:
          - target: Ναι, τρώγεται με το τσόφλι.
            meaning: Yes, you eat them shell and all.
          - target: Σήμερα δεν έφεραν.
            meaning: None came in today.
      family:
        isSmallTalk: true
        target: Το εστιατόριο το έχει ακόμα η οικογένεια Μαυρίκου;
        english: Does the Mavrikos family still run the restaurant?
        responses:
          - target: Ναι, από την εποχή του παππού.
            meaning: Yes, since the grandfather’s day.
          - target: Βέβαια, είναι στην κουζίνα τώρα.
            meaning: Certainly, they’re in the kitchen now.
  aquarium:
    name: Aquarium of Rhodes
    localName: Ενυδρείο Ρόδου
    kind: Aquarium
    scenario: attraction
    position: [36.457, 28.2207]
    matchRadiusM: 70
    note: >-
      This Italian-era marine station stands alone on the island’s northern tip. Locals call it the “Enydrío”. Ask for the stairs down to
      the cave-like passage of tanks, and keep to one side in it, with your flash off.
    phrases:
      cave:
        target: Οι δεξαμενές είναι στο υπόγειο;
        english: Are the tanks in the basement?
        responses:
          - target: Ναι, σε διάδρομο σαν σπηλιά.
            meaning: Yes, in a passage like a cave.
          - target: Ναι, πάνω είναι το μουσείο.
            meaning: Yes, the museum is upstairs.
      lionfish:
        isSmallTalk: true
        target: Υπάρχουν λεοντόψαρα στη Ρόδο;
        english: Are there lionfish around Rhodes?
        responses:
          - target: Πλέον πολλά, μην τα αγγίξετε.
            meaning: Lots now. Don’t touch them.
          - target: Ναι, ήρθαν από το Σουέζ.
            meaning: Yes, they came through Suez.
      seas:
        isSmallTalk: true
        target: Εδώ έξω ενώνονται οι δύο θάλασσες;
        english: Do the two seas meet just outside?
        responses:
          - target: Έτσι λέμε, προσοχή στα ρεύματα.
            meaning: So we say. Beware of the currents.
          - target: Ναι, αριστερά έχει πάντα κύμα.
            meaning: Yes, it’s always rough on the left.
      building:
        isSmallTalk: true
        target: Το κτίριο είναι από την ιταλοκρατία;
        english: Does the building date from Italian rule?
        responses:
          - target: Ναι, της δεκαετίας του τριάντα.
            meaning: Yes, from the thirties.
          - target: Ναι, δείτε τα ανάγλυφα στην πόρτα.
            meaning: Yes, look at the reliefs on the doorway.
  seven-springs:
    name: Seven Springs
    localName: Επτά Πηγές
    englishName: Epta Piges
    kind: Park
    scenario: outdoor_sight
    position: [36.2535, 28.114]
    matchRadiusM: 250
    note: >-
      Springs under plane trees feed a small lake through a long, narrow tunnel. Go through in single file, with sandals and a torch, as
      there is no room to turn back. If you dislike the dark, ask for the “monopáti”, the path over the top.
    phrases:
      claustrophobia:
        target: Έχω κλειστοφοβία, υπάρχει άλλος δρόμος για τη λίμνη;
        english: I’m claustrophobic. Is there another way to the lake?
        responses:
          - target: Ναι, από το μονοπάτι πάνω.
            meaning: Yes, by the path above.
          - target: Περάστε τον δρόμο και κατεβείτε.
            meaning: Cross the road and go down.
      tunnel:
        answerInput: number
        target: Πόσο μακρύ είναι το τούνελ με το νερό;
        english: How long is the water tunnel?
        responses:
          - target: Πάνω από εκατόν πενήντα μέτρα.
            meaning: Over a hundred and fifty metres.
          - target: Πέντε λεπτά, στο απόλυτο σκοτάδι.
            meaning: Five minutes, in total darkness.
      barefoot:
        target: Να μπω ξυπόλυτος;
        feminineForm: Να μπω ξυπόλυτη;
        english: Should I go in barefoot?
        responses:
          - target: Καλύτερα με σανδάλια.
            meaning: Sandals are better.
          - target: Ναι, το νερό είναι ως τον αστράγαλο.
            meaning: Yes, the water is ankle-deep.
      summer:
        isSmallTalk: true
        target: Τρέχουν και οι εφτά πηγές το καλοκαίρι;
        english: Do all seven springs run in summer?
        responses:
          - target: Λιγότερο, αλλά δεν στερεύουν.
            meaning: Less, but they don’t dry up.
          - target: Ψάξτε τα νούμερα και θα δείτε.
            meaning: Look for the numbers and you’ll see.
  monolithos:
    name: Monolithos Castle
    localName: Κάστρο Μονολίθου
    kind: Castle
    scenario: outdoor_sight
    position: [36.1245, 27.7263]
    matchRadiusM: 160
    note: >-
      The Knights’ ruined castle sits on a pinnacle above the west coast. A short, polished stairway leads to a white chapel at the top.
      There are no railings, so come down before dark.
    phrases:
      climb:
        answerInput: number
        target: Πόση ώρα θέλει ως την κορυφή του Μονόλιθου;
        english: How long does it take to the top of Monolithos?
        responses:
          - target: Δέκα λεπτά, όχι παραπάνω.
            meaning: Ten minutes, no more.
          - target: Λίγο, αλλά τα σκαλιά γλιστράνε.
            meaning: Not long, but the steps are slippery.
      fourni:
        target: Ο δρόμος συνεχίζει για την παραλία Φούρνοι;
        english: Does the road go on to Fourni beach?
        responses:
          - target: Ναι, πέντε χιλιόμετρα όλο στροφές.
            meaning: Yes, five kilometres of bends.
          - target: Ναι, και τελειώνει εκεί.
            meaning: Yes, and it ends there.
      chapel:
        isSmallTalk: true
        target: Σε ποιον άγιο είναι αφιερωμένο το άσπρο εκκλησάκι;
        english: Which saint is the white chapel dedicated to?
        responses:
          - target: Στον Άγιο Παντελεήμονα.
            meaning: Saint Panteleimon.
          - target: Στον Παντελεήμονα, συνήθως είναι ανοιχτό.
            meaning: Panteleimon. It’s usually open.
      halki:
        isSmallTalk: true
        target: Φαίνεται η Χάλκη από το κάστρο;
        english: Can you see Halki from the castle?
        responses:
          - target: Ναι, προς τα βορειοδυτικά.
            meaning: Yes, to the north-west.
          - target: Σήμερα αχνά, έχει υγρασία.
            meaning: Only faintly today. It’s hazy.
