name: Thessaloniki
localName: Θεσσαλονίκη
countryCode: GR
position: [40.6329, 22.9418]
radiusKm: 15
venues:
  white-tower:
    name: White Tower
    localName: Λευκός Πύργος
    kind: Tower
    scenario: attraction
    position: [40.6264, 22.9484]
    note: >-
      The Ottoman tower on the seafront holds a museum of the city’s history. Numbers inside are limited, and a stepped spiral ramp leads to
      the roof. Ask for the audio guide, as most displays are in Greek.
    phrases:
      floors:
        answerInput: number
        target: Πόσοι όροφοι είναι ως τις επάλξεις;
        english: How many floors is it to the battlements?
        responses:
          - target: Έξι, με φαρδιά σκαλιά.
            meaning: Six, with wide steps.
          - target: Έξι, αλλά σταματάτε σε κάθε όροφο.
            meaning: Six, but you stop on every floor.
      boats:
        target: Από εδώ φεύγουν τα καραβάκια για τον Θερμαϊκό;
        english: Do the boats round the gulf leave from here?
        responses:
          - target: Ναι, ακριβώς μπροστά.
            meaning: Yes, right in front.
          - target: Ναι, πληρώνετε το ποτό σας μέσα.
            meaning: Yes, you pay for your drink on board.
      name:
        isSmallTalk: true
        target: Γιατί τον λένε λευκό, αφού δεν είναι;
        english: Why is it called white when it isn’t?
        responses:
          - target: Τον είχαν ασβεστώσει παλιά.
            meaning: It was once whitewashed.
          - target: Λένε ότι τον έβαψε ένας κατάδικος.
            meaning: They say a convict painted it.
      olympus:
        isSmallTalk: true
        target: Φαίνεται σήμερα ο Όλυμπος από πάνω;
        english: Can you see Olympus from the top today?
        responses:
          - target: Ναι, έχει καθαρή ατμόσφαιρα.
            meaning: Yes, the air is clear.
          - target: Μπα, έχει πολλή υγρασία.
            meaning: No, it’s too hazy.
  archaeological-museum:
    name: Archaeological Museum of Thessaloniki
    localName: Αρχαιολογικό Μουσείο Θεσσαλονίκης
    scenario: museum
    position: [40.625, 22.9539]
    matchRadiusM: 90
    note: >-
      The museum is famous for gold from Macedonian graves. Ask for “ta chrysá”, the gold rooms, but do not expect Philip II’s treasures,
      which are at Vergina. Ask about a joint ticket with the Byzantine museum across the road.
    phrases:
      krater:
        target: Θέλω να δω τον κρατήρα του Δερβενίου.
        english: I want to see the Derveni krater.
        responses:
          - target: Στην έκθεση με τον χρυσό των Μακεδόνων.
            meaning: In the Gold of Macedon gallery.
          - target: Μοιάζει χρυσός, αλλά είναι χάλκινος.
            meaning: It looks gold, but it’s bronze.
      papyrus:
        target: Εδώ είναι το αρχαιότερο βιβλίο της Ευρώπης;
        english: Is Europe’s oldest book here?
        responses:
          - target: Ναι, ο πάπυρος του Δερβενίου.
            meaning: Yes, the Derveni papyrus.
          - target: Ναι, σώθηκε επειδή μισοκάηκε.
            meaning: Yes, it survived because it was half burnt.
      vergina:
        target: Τα ευρήματα του Φιλίππου είναι στη Βεργίνα;
        english: Are the finds from Philip’s tomb at Vergina?
        responses:
          - target: Ναι, μία ώρα με το αυτοκίνητο.
            meaning: Yes, an hour by car.
          - target: Εκεί είναι, πάτε με ΚΤΕΛ μέσω Βέροιας.
            meaning: They are. Go by coach via Veria.
      wreaths:
        isSmallTalk: true
        target: Φορούσαν στ’ αλήθεια τα χρυσά στεφάνια;
        english: Did they really wear the gold wreaths?
        responses:
          - target: Σε γιορτές και συμπόσια.
            meaning: At festivals and banquets.
          - target: Ναι, και θάβονταν με αυτά.
            meaning: Yes, and they were buried with them.
  byzantine-culture:
    name: Museum of Byzantine Culture
    localName: Μουσείο Βυζαντινού Πολιτισμού
    scenario: museum
    position: [40.6238, 22.955]
    matchRadiusM: 80
    note: >-
      The brick galleries rise along a gentle ramp in date order. Ask for the “Vyzantinó”, and simply follow the ramp. The attendants have
      time to talk, so ask about the painted tombs, and keep your flash off near icons and embroidery.
    phrases:
      ramp:
        target: Ακολουθώ απλώς τη ράμπα;
        english: Do I just follow the ramp?
        responses:
          - target: Ναι, οι αίθουσες πάνε χρονολογικά.
            meaning: Yes, the rooms are in date order.
          - target: Ναι, θα σας βγάλει πάλι εδώ.
            meaning: Yes, it will bring you back here.
      tombs:
        target: Σε ποια αίθουσα είναι οι ζωγραφισμένοι τάφοι;
        english: Which room has the painted tombs?
        responses:
          - target: Στην τρίτη.
            meaning: The third.
          - target: Στα παλαιοχριστιανικά, λίγο πιο πάνω.
            meaning: In the early Christian section, a little further up.
      epitaphios:
        target: Εκτίθεται ο κεντητός Επιτάφιος της Θεσσαλονίκης;
        english: Is the embroidered Thessaloniki Epitaphios on show?
        responses:
          - target: Ναι, σε χαμηλό φωτισμό.
            meaning: Yes, in low light.
          - target: Να ρωτήσω, μήπως είναι για συντήρηση.
            meaning: Let me ask in case it’s being conserved.
      architect:
        isSmallTalk: true
        target: Ποιος σχεδίασε αυτό το κτίριο με τα τούβλα;
        english: Who designed this brick building?
        responses:
          - target: Ο Κυριάκος Κρόκος.
            meaning: Kyriakos Krokos.
          - target: Ο Κρόκος, έχουμε και βιβλίο γι’ αυτόν.
            meaning: Krokos. We have a book about him too.
  rotunda:
    name: Rotunda
    localName: Ροτόντα
    kind: Monument
    scenario: archaeological_site
    position: [40.6333, 22.9529]
    note: >-
      Built under the Emperor Galerius, the Rotunda has been a church and a mosque. Bring binoculars for the gold mosaics high in the dome.
      It is still consecrated, so remove your hat, and ask “Échei litourgía?” if you see chairs set out for a service.
    phrases:
      ticket-booth:
        target: Πού βγάζουμε εισιτήριο για τη Ροτόντα;
        english: Where do we get tickets for the Rotunda?
        responses:
          - target: Εδώ, στην πύλη. Πόσα άτομα είστε;
            meaning: Here at the gate. How many of you are there?
          - target: Εδώ, αλλά κλείνουμε σε δέκα λεπτά.
            meaning: Here, but we close in ten minutes.
      mosaics:
        target: Από πού φαίνονται καλύτερα τα ψηφιδωτά του θόλου;
        english: Where are the dome mosaics best seen from?
        responses:
          - target: Σταθείτε στο κέντρο.
            meaning: Stand in the centre.
          - target: Από τις καρέκλες, με την ησυχία σας.
            meaning: From the chairs, at your leisure.
      minaret:
        target: Ανεβαίνει κανείς στον μιναρέ;
        english: Can you climb the minaret?
        responses:
          - target: Όχι, δεν είναι επισκέψιμος.
            meaning: No, it isn’t open to visitors.
          - target: Όχι, είναι ο μόνος που έμεινε στην πόλη.
            meaning: No. It’s the only one left in the city.
      galerius:
        isSmallTalk: true
        target: Είναι θαμμένος εδώ ο Γαλέριος;
        english: Is Galerius buried here?
        responses:
          - target: Όχι, θάφτηκε στη σημερινή Σερβία.
            meaning: No, he was buried in what is now Serbia.
          - target: Όχι, ίσως χτίστηκε ως ναός.
            meaning: No, it may have been built as a temple.
      arch:
        isSmallTalk: true
        target: Η Καμάρα ανήκε στο ίδιο συγκρότημα;
        english: Was the Arch part of the same complex?
        responses:
          - target: Ναι, μαζί με το ανάκτορο.
            meaning: Yes, along with the palace.
          - target: Τα ένωνε ένας δρόμος με κολόνες.
            meaning: A colonnaded street joined them.
  agios-dimitrios:
    name: Church of Agios Dimitrios
    localName: Ιερός Ναός Αγίου Δημητρίου
    englishName: Church of Saint Demetrius
    kind: Church
    scenario: place_of_worship
    position: [40.6388, 22.9478]
    matchRadiusM: 80
    note: >-
      The basilica of the city’s patron saint is a place of pilgrimage. Dress modestly and let worshippers reach the relics first. The crypt
      keeps shorter hours than the church.
    phrases:
      crypt:
        target: Από πού κατεβαίνω στην κρύπτη;
        english: Where do I go down to the crypt?
        responses:
          - target: Δεξιά από το ιερό.
            meaning: To the right of the sanctuary.
          - target: Έκλεισε για σήμερα.
            meaning: It has closed for today.
      relics:
        target: Η ουρά είναι για τα λείψανα του αγίου;
        english: Is the queue for the saint’s relics?
        responses:
          - target: Ναι, για προσκύνημα.
            meaning: Yes, to venerate them.
          - target: Ναι, αν θέλετε μόνο να δείτε, περάστε.
            meaning: Yes. If you just want to look, go past.
      fire:
        isSmallTalk: true
        target: Ποια ψηφιδωτά σώθηκαν από τη μεγάλη πυρκαγιά;
        english: Which mosaics survived the great fire?
        responses:
          - target: Αυτά δεξιά και αριστερά από το ιερό.
            meaning: Those on either side of the sanctuary.
          - target: Δείτε τον άγιο με τα δύο παιδιά.
            meaning: See the saint with the two children.
      feast:
        isSmallTalk: true
        target: Πότε γιορτάζει ο πολιούχος;
        english: When is the patron saint’s feast?
        responses:
          - target: Στις είκοσι έξι Οκτωβρίου.
            meaning: On the twenty-sixth of October.
          - target: Τέλη Οκτωβρίου, γίνεται λιτανεία.
            meaning: Late October. There’s a procession.
  agia-sofia:
    name: Church of Agia Sofia
    localName: Ιερός Ναός Αγίας Σοφίας
    englishName: Hagia Sophia
    kind: Church
    scenario: place_of_worship
    position: [40.6328, 22.9469]
    note: >-
      This domed Byzantine church stands in a sunken garden in the shopping district. It is a working cathedral, popular for weddings. Stay
      at the back during a ceremony.
    phrases:
      wedding-in-progress:
        target: Έχει γάμο τώρα ή μπορούμε να μπούμε;
        english: Is there a wedding on, or can we go in?
        responses:
          - target: Περάστε, αλλά μείνετε πίσω.
            meaning: Go in, but stay at the back.
          - target: Σε λίγο τελειώνει. Περιμένετε στην αυλή.
            meaning: It finishes shortly. Wait in the courtyard.
      catacomb:
        target: Πού είναι η κατακόμβη του Αγίου Ιωάννη;
        english: Where is the catacomb of Saint John?
        responses:
          - target: Απέναντι, κάτω από τον δρόμο.
            meaning: Opposite, below street level.
          - target: Βγείτε και κάντε αριστερά.
            meaning: Go out and turn left.
      dome:
        isSmallTalk: true
        target: Τι δείχνει το ψηφιδωτό στον τρούλο;
        english: What does the mosaic in the dome show?
        responses:
          - target: Την Ανάληψη του Χριστού.
            meaning: The Ascension of Christ.
          - target: Τον Χριστό με τους αποστόλους γύρω.
            meaning: Christ, with the apostles around him.
      cross:
        isSmallTalk: true
        target: Φαίνεται ο παλιός σταυρός πίσω από την Παναγία;
        english: Can you see the old cross behind the Virgin?
        responses:
          - target: Αχνά, πάνω στο χρυσό.
            meaning: Faintly, in the gold.
          - target: Ναι, είναι από την Εικονομαχία.
            meaning: Yes, it dates from Iconoclasm.
      constantinople:
        isSmallTalk: true
        target: Χτίστηκε με πρότυπο την Αγία Σοφία της Πόλης;
        english: Was it modelled on Hagia Sophia in Constantinople?
        responses:
          - target: Έτσι λένε, σε μικρότερο μέγεθος.
            meaning: So they say, on a smaller scale.
          - target: Μοιάζει, αλλά είναι νεότερη.
            meaning: It’s similar, but later.
  heptapyrgion:
    name: Heptapyrgion
    localName: Επταπύργιο
    englishName: Yedi Kule
    kind: Fortress
    scenario: museum
    position: [40.6442, 22.962]
    matchRadiusM: 120
    note: >-
      The fortress above the Upper Town is also called Yedí Koulé and was a prison until 1989. Many political prisoners were held here, so
      treat the cells with respect. Ride up and walk down.
    phrases:
      cells:
        target: Μπορούμε να δούμε τα κελιά της απομόνωσης;
        english: Can we see the solitary cells?
        responses:
          - target: Ναι, από τη μικρή πόρτα.
            meaning: Yes, through the small door.
          - target: Μόνο όσα είναι ανοιχτά.
            meaning: Only the ones that are open.
      walk:
        target: Πώς κατεβαίνω στον Πύργο Τριγωνίου;
        english: How do I walk down to the Trigonion Tower?
        responses:
          - target: Πάρτε τον κατήφορο δίπλα στα τείχη.
            meaning: Take the slope down beside the walls.
          - target: Δέκα λεπτά, πάτε για το ηλιοβασίλεμα.
            meaning: Ten minutes. Go for the sunset.
      towers:
        isSmallTalk: true
        target: Είναι πράγματι εφτά οι πύργοι;
        english: Are there really seven towers?
        responses:
          - target: Δέκα είναι, παρά το όνομα.
            meaning: There are ten, despite the name.
          - target: Μετρήστε τους, θα βγουν περισσότεροι.
            meaning: Count them and you’ll find more.
      songs:
        isSmallTalk: true
        target: Αυτό είναι το Γεντί Κουλέ των ρεμπέτικων;
        english: Is this the Yedi Kule of the rebetiko songs?
        responses:
          - target: Αυτό ακριβώς.
            meaning: The very one.
          - target: Ναι, γράφτηκαν πολλά για τη φυλακή.
            meaning: Yes, many were written about the prison.
  roman-forum:
    name: Roman Forum of Thessaloniki
    localName: Ρωμαϊκή Αγορά Θεσσαλονίκης
    scenario: archaeological_site
    position: [40.6376, 22.9458]
    matchRadiusM: 110
    note: >-
      The forum fills a city block above Aristotelous Square. Locals call it the “Archéa Agorá”. Buy a ticket to walk the vaulted passage,
      and ask the attendant for the “mousío”, which is underground and easily missed.
    phrases:
      museum:
        target: Δεν βρίσκω το υπόγειο μουσείο.
        english: I can’t find the underground museum.
        responses:
          - target: Είναι στο τέρμα της στοάς.
            meaning: It’s at the end of the passage.
          - target: Σήμερα δεν λειτουργεί.
            meaning: It isn’t open today.
      passage:
        target: Μπορούμε να περπατήσουμε μέσα στην κρυπτή στοά;
        english: Can we walk through the vaulted passage?
        responses:
          - target: Ναι, κατεβείτε τα σκαλιά.
            meaning: Yes, go down the steps.
          - target: Ναι, και έχει δροσιά.
            meaning: Yes, and it’s cool in there.
      odeon:
        target: Γίνονται παραστάσεις στο ωδείο;
        english: Are there performances in the odeon?
        responses:
          - target: Καμιά φορά το καλοκαίρι.
            meaning: Occasionally in summer.
          - target: Φέτος δεν έχει πρόγραμμα.
            meaning: There’s no programme this year.
      discovered:
        isSmallTalk: true
        target: Πώς ανακαλύφθηκε η αγορά;
        english: How was the forum discovered?
        responses:
          - target: Έσκαβαν για να χτίσουν δικαστήρια.
            meaning: They were digging to build law courts.
          - target: Τυχαία, τη δεκαετία του εξήντα.
            meaning: By chance, in the sixties.
  jewish-museum:
    name: Jewish Museum of Thessaloniki
    localName: Εβραϊκό Μουσείο Θεσσαλονίκης
    scenario: museum
    position: [40.6351, 22.9395]
    matchRadiusM: 50
    note: >-
      The museum records the Sephardic community that shaped the city until the deportations of 1943. Expect a security check and bring ID.
      Staff can advise on family research.
    phrases:
      synagogue:
        target: Μπορώ να επισκεφθώ τη συναγωγή των Μοναστηριωτών;
        english: Can I visit the Monastir Synagogue?
        responses:
          - target: Ναι, τηλεφωνήστε πρώτα.
            meaning: Yes, phone first.
          - target: Ορισμένα πρωινά, με διαβατήριο.
            meaning: On certain mornings, with your passport.
      family:
        target: Η οικογένειά μου ήταν από τη Θεσσαλονίκη, έχετε αρχεία;
        english: My family was from Thessaloniki. Do you have records?
        responses:
          - target: Ποιο ήταν το επώνυμο;
            meaning: What was the surname?
          - target: Θα σας δώσω το τηλέφωνο της κοινότητας.
            meaning: I’ll give you the community’s phone number.
      gravestones:
        isSmallTalk: true
        target: Από πού προέρχονται οι ταφόπλακες;
        english: Where do the gravestones come from?
        responses:
          - target: Από το παλιό νεκροταφείο που καταστράφηκε.
            meaning: From the old cemetery that was destroyed.
          - target: Από εκεί που είναι τώρα το πανεπιστήμιο.
            meaning: From where the university now stands.
      ladino:
        isSmallTalk: true
        target: Μιλάει κανείς ακόμα λαντίνο;
        english: Does anyone still speak Ladino?
        responses:
          - target: Λίγοι ηλικιωμένοι.
            meaning: A few elderly people.
          - target: Ελάχιστοι, αλλά έμειναν τα τραγούδια.
            meaning: Very few, but the songs remain.
  ataturk-museum:
    name: Atatürk Museum
    localName: Μουσείο Ατατούρκ
    scenario: museum
    position: [40.6359, 22.9543]
    matchRadiusM: 50
    note: >-
      The house where the founder of modern Turkey is said to have been born stands in the Turkish consulate’s grounds. Security is strict,
      so carry ID. Do not photograph the police or the consulate.
    phrases:
      consulate:
        target: Μπαίνουμε από το προξενείο;
        english: Do we go in through the consulate?
        responses:
          - target: Όχι, από την πλαϊνή πόρτα.
            meaning: No, by the side door.
          - target: Χτυπήστε το κουδούνι στη γωνία.
            meaning: Ring the bell on the corner.
      room:
        target: Σε ποιο δωμάτιο γεννήθηκε ο Κεμάλ;
        english: Which room was Kemal born in?
        responses:
          - target: Σε ένα από τα πάνω.
            meaning: One of those upstairs.
          - target: Θα δείτε την πινακίδα στον όροφο.
            meaning: You’ll see the sign upstairs.
      languages:
        target: Τα κείμενα είναι μόνο στα τουρκικά;
        english: Are the texts only in Turkish?
        responses:
          - target: Και στα ελληνικά και στα αγγλικά.
            meaning: In Greek and English too.
          - target: Όχι, έχουν μετάφραση.
            meaning: No, they’re translated.
      tree:
        isSmallTalk: true
        target: Ποια είναι η ροδιά που φύτεψε ο πατέρας του Κεμάλ;
        english: Which is the pomegranate tree that Kemal’s father planted?
        responses:
          - target: Αυτή στην αυλή.
            meaning: The one in the courtyard.
          - target: Εκείνη με την ταμπέλα.
            meaning: That one with the plaque.
  kapani:
    name: Kapani Market
    localName: Αγορά Καπάνι
    kind: Market
    scenario: market
    position: [40.6357, 22.9423]
    matchRadiusM: 80
    note: >-
      The city’s oldest market is a grid of covered lanes between Egnatia and Ermou streets. Come in the morning for olives, spices and
      fish. Tasting is welcome if you ask, but haggling is not usual.
    phrases:
      olives:
        target: Να δοκιμάσω τις πράσινες ελιές Χαλκιδικής;
        english: May I try the green Halkidiki olives?
        responses:
          - target: Πάρτε, και από τις γεμιστές.
            meaning: Go ahead, and try the stuffed ones.
          - target: Αυτές είναι τσακιστές, πικρίζουν λίγο.
            meaning: These are cracked, and slightly bitter.
      chilli:
        target: Εκατό γραμμάρια μπούκοβο.
        english: A hundred grams of chilli flakes.
        responses:
          - target: Γλυκό ή καυτερό;
            meaning: Mild or hot?
          - target: Έχω και καπνιστό.
            meaning: I have smoked too.
      saffron:
        target: Έχετε κρόκο Κοζάνης;
        english: Do you have Kozani saffron?
        responses:
          - target: Ναι, σε κουτάκι του ενός γραμμαρίου.
            meaning: Yes, in one-gram boxes.
          - target: Ο διπλανός έχει.
            meaning: The stall next door has.
      modiano:
        target: Η αγορά Μοδιάνο είναι άλλη;
        english: Is the Modiano market a different one?
        responses:
          - target: Ναι, στην άλλη μεριά της Ερμού.
            meaning: Yes, across Ermou Street.
          - target: Άλλη, το μεγάλο σκεπαστό κτίριο.
            meaning: It is. It’s the big covered building.
  terkenlis:
    name: Terkenlis
    localName: Τερκενλής
    scenario: bakery
    position: [40.6331, 22.9416]
    matchRadiusM: 40
    note: >-
      The corner of Tsimiski and Aristotelous smells of this confectioner’s tsouréki, a sweet plaited loaf. Ask for it “me kástano”, filled
      with chestnut cream, the local favourite. Say “gia taxídi” and staff will pack it for a journey.
    phrases:
      chestnut:
        target: Ένα τσουρέκι με κάστανο και λευκή σοκολάτα.
        english: A tsoureki with chestnut and white chocolate.
        responses:
          - target: Το κλασικό! Σε κουτί;
            meaning: The classic! In a box?
          - target: Βγαίνει σε λίγο, θα περιμένετε;
            meaning: It’ll be out shortly. Will you wait?
      flight:
        target: Αντέχει το γεμιστό τσουρέκι το ταξίδι;
        english: Will the filled tsoureki survive the journey?
        responses:
          - target: Ναι, αρκεί να μην το δει ήλιος.
            meaning: Yes, as long as it’s kept out of the sun.
          - target: Με ζέστη, πάρτε καλύτερα το σκέτο.
            meaning: In hot weather, better take the plain one.
      airport:
        target: Έχετε κατάστημα και στο αεροδρόμιο;
        english: Do you have a shop at the airport too?
        responses:
          - target: Ναι, θα μας βρείτε και εκεί.
            meaning: Yes, you’ll find us there too.
          - target: Ναι, αλλά εδώ έχει πιο πολλές γεύσεις.
            meaning: Yes, but there are more flavours here.
      aroma:
        isSmallTalk: true
        target: Τι δίνει αυτό το άρωμα στο τσουρέκι;
        english: What gives the tsoureki that aroma?
        responses:
          - target: Το μαχλέπι, κυρίως.
            meaning: Mainly mahleb, a cherry-stone spice.
          - target: Τα μπαχαρικά, η συνταγή είναι μυστική.
            meaning: The spices. The recipe is secret.
  bantis:
    name: Bougatsa Bantis
    localName: Μπουγάτσα Μπαντής
    scenario: bakery
    position: [40.6431, 22.9369]
    matchRadiusM: 100
    note: >-
      This small family shop still stretches its filo by hand. In Thessaloniki bougátsa can be sweet or savoury, so always name the filling.
      It is chopped into squares and eaten for breakfast.
    phrases:
      half-half:
        target: Μισή με κρέμα και μισή με κιμά.
        english: Half custard and half mince.
        responses:
          - target: Σε δύο πιάτα, έτσι;
            meaning: On two plates, right?
          - target: Ο κιμάς βγαίνει σε πέντε λεπτά.
            meaning: The mince will be out in five minutes.
      plain:
        target: Έχετε τη σκέτη, χωρίς γέμιση;
        english: Do you have the plain one, with no filling?
        responses:
          - target: Ναι, όπως την έτρωγαν παλιά.
            meaning: Yes, as they ate it in the old days.
          - target: Τελείωσε από νωρίς.
            meaning: It sold out early.
      drink:
        target: Τι πίνουν οι ντόπιοι με την μπουγάτσα;
        english: What do locals drink with bougatsa?
        responses:
          - target: Σοκολατούχο γάλα.
            meaning: Chocolate milk.
          - target: Με την αλμυρή, αριάνι.
            meaning: With the savoury one, a yoghurt drink.
      filo:
        isSmallTalk: true
        target: Ανοίγετε το φύλλο στον αέρα;
        english: Do you stretch the filo in the air?
        responses:
          - target: Ναι, ένα ένα με το χέρι.
            meaning: Yes, one by one, by hand.
          - target: Κάθε μέρα, από τα χαράματα.
            meaning: Every day, from dawn.
  railway-station:
    name: Thessaloniki Railway Station
    localName: Νέος Σιδηροδρομικός Σταθμός Θεσσαλονίκης
    scenario: train_station
    position: [40.6444, 22.9293]
    matchRadiusM: 200
    note: >-
      It is still called the New Station, though it opened in the 1960s. The metro and many city buses stop outside. Bring ID for the Athens
      train.
    phrases:
      athens:
        target: Φτάνει σήμερα το τρένο ως την Αθήνα;
        english: Is the train running all the way to Athens today?
        responses:
          - target: Ναι, χωρίς αλλαγή.
            meaning: Yes, with no change.
          - target: Λόγω έργων έχει μετεπιβίβαση.
            meaning: There’s a transfer because of works.
      olympus:
        target: Για τον Όλυμπο κατεβαίνω στο Λιτόχωρο;
        english: For Olympus, do I get off at Litochoro?
        responses:
          - target: Ναι, αλλά ο σταθμός απέχει από το χωριό.
            meaning: Yes, but the station is far from the village.
          - target: Το ΚΤΕΛ σάς βολεύει περισσότερο.
            meaning: The coach would suit you better.
      sofia:
        target: Υπάρχει τρένο για Σόφια;
        english: Is there a train to Sofia?
        responses:
          - target: Όχι τώρα, μόνο λεωφορεία.
            meaning: Not at present, only coaches.
          - target: Ρωτήστε στα πρακτορεία απέξω.
            meaning: Ask at the agencies outside.
      metro:
        target: Το μετρό πάει από εδώ στην Καμάρα;
        english: Does the metro go from here to the Arch of Galerius?
        responses:
          - target: Ναι, κατεβείτε στο Σιντριβάνι.
            meaning: Yes, get off at Sintrivani.
          - target: Ναι, δείτε και τα αρχαία στη Βενιζέλου.
            meaning: Yes, and see the ruins at Venizelou station.
  airport:
    name: Thessaloniki Airport Makedonia
    localName: Αεροδρόμιο Θεσσαλονίκης Μακεδονία
    scenario: airport
    position: [40.524, 22.9765]
    matchRadiusM: 1200
    note: >-
      The airport lies south-east of the city, on the way to Halkidiki. Its two terminals are joined. Buses to the centre need a special
      airport fare.
    phrases:
      aristotelous:
        target: Περνάει το λεωφορείο από την Αριστοτέλους;
        english: Does the bus pass Aristotelous Square?
        responses:
          - target: Ναι, σε σαράντα λεπτά περίπου.
            meaning: Yes, in about forty minutes.
          - target: Αυτό όχι, πάει στο μετρό.
            meaning: Not this one. It goes to the metro.
      halkidiki:
        target: Πώς πάω στο ΚΤΕΛ Χαλκιδικής;
        english: How do I get to the Halkidiki coach station?
        responses:
          - target: Με ταξί, ένα τέταρτο.
            meaning: By taxi, a quarter of an hour.
          - target: Με το αστικό θέλει αλλαγή.
            meaning: By city bus you have to change.
      kassandra:
        answerInput: price
        target: Πόσο πάει το ταξί ως την Κασσάνδρα;
        english: How much is a taxi to Kassandra?
        responses:
          - target: Σε ποιο χωριό ακριβώς;
            meaning: To which village exactly?
          - target: Γύρω στα εκατό, ανάλογα με το ξενοδοχείο.
            meaning: Around a hundred, depending on the hotel.
      tsoureki:
        target: Προλαβαίνω να πάρω τσουρέκι πριν την πτήση;
        english: Have I time to buy a tsoureki before the flight?
        responses:
          - target: Ναι, έχει και μετά τον έλεγχο.
            meaning: Yes, they sell it after security too.
          - target: Όχι, η πύλη κλείνει.
            meaning: No, the gate is closing.
  electra-palace:
    name: Electra Palace Thessaloniki
    localName: Ηλέκτρα Παλάς
    scenario: hotel
    position: [40.6326, 22.9404]
    matchRadiusM: 50
    note: >-
      The hotel forms one curved side of Aristotelous Square. Its roof restaurant looks across the gulf. The square hosts concerts and
      rallies, so light sleepers should ask about the room’s position.
    phrases:
      square:
        target: Το δωμάτιο βλέπει στην πλατεία Αριστοτέλους;
        english: Does the room face Aristotelous Square?
        responses:
          - target: Ναι, και λίγο στη θάλασσα.
            meaning: Yes, and a bit of the sea.
          - target: Όχι, αλλά είναι πιο ήσυχο.
            meaning: No, but it’s quieter.
      concert:
        target: Έχει συναυλία απόψε στην πλατεία;
        english: Is there a concert in the square tonight?
        responses:
          - target: Ναι, τελειώνει στις έντεκα.
            meaning: Yes, it ends at eleven.
          - target: Όχι, θα κοιμηθείτε ήσυχα.
            meaning: No, you’ll sleep peacefully.
      festival:
        target: Πού γίνονται οι προβολές του φεστιβάλ κινηματογράφου;
        english: Where are the film festival screenings?
        responses:
          - target: Στο Ολύμπιον, ακριβώς απέναντι.
            meaning: At the Olympion, directly opposite.
          - target: Πολλές είναι στις αποθήκες του λιμανιού.
            meaning: Many are in the port warehouses.
      ladadika:
        target: Είναι κοντά τα Λαδάδικα για φαγητό;
        english: Is Ladadika close by for dinner?
        responses:
          - target: Πέντε λεπτά, προς το λιμάνι.
            meaning: Five minutes, towards the port.
          - target: Πολύ κοντά. Να σας κλείσω τραπέζι;
            meaning: Very close. Shall I book you a table?
  modiano:
    name: Modiano Market
    localName: Αγορά Μοδιάνο
    kind: Market
    scenario: market
    position: [40.6347, 22.9416]
    matchRadiusM: 50
    note: >-
      This glass-roofed hall was built in the 1920s by the engineer Eli Modiano and reopened after restoration in 2022. It is now more food
      hall than daily market. Stalls and opening arrangements change, so check that it is open and walk round before choosing.
    phrases:
      gallery:
        target: Μπορούμε να καθίσουμε στο πατάρι με φαγητό από τους πάγκους;
        english: Can we sit upstairs with food from the stalls?
        responses:
          - target: Στα κοινά τραπέζια, ναι.
            meaning: At the shared tables, yes.
          - target: Εκείνα ανήκουν στο εστιατόριο.
            meaning: Those belong to the restaurant.
      peppers:
        target: Ποιος πάγκος έχει πιπεριές Φλωρίνης;
        english: Which stall has Florina peppers?
        responses:
          - target: Το παντοπωλείο, σε βάζο.
            meaning: The grocer’s, in jars.
          - target: Για φρέσκες, πηγαίνετε στο Καπάνι.
            meaning: For fresh ones, go to Kapani.
      name:
        isSmallTalk: true
        target: Από ποιον πήρε το όνομα η στοά;
        english: Who is the arcade named after?
        responses:
          - target: Από τον μηχανικό Ελί Μοδιάνο.
            meaning: The engineer Eli Modiano.
          - target: Από μια μεγάλη εβραϊκή οικογένεια της πόλης.
            meaning: A great Jewish family of the city.
      roof:
        isSmallTalk: true
        target: Η γυάλινη στέγη είναι η παλιά;
        english: Is the glass roof the old one?
        responses:
          - target: Αποκαταστάθηκε στο ίδιο σχέδιο.
            meaning: It was restored to the same design.
          - target: Ο σκελετός ναι, τα τζάμια όχι.
            meaning: The frame is, but not the glass.
  vlatadon:
    name: Vlatadon Monastery
    localName: Μονή Βλατάδων
    kind: Monastery
    scenario: place_of_worship
    position: [40.6419, 22.9545]
    matchRadiusM: 80
    note: >-
      The city’s only Byzantine monastery still in use stands just below the upper walls. Cover shoulders and knees even for the terrace,
      and keep out of the monks’ quarters. Ask “Íne anichtí i ekklisía?”, as the old church keeps shorter hours than the grounds.
    phrases:
      david:
        target: Πώς κατεβαίνω στον Όσιο Δαβίδ;
        english: How do I get down to the church of Osios David?
        responses:
          - target: Από τα σκαλάκια, πέντε λεπτά.
            meaning: By the steps, five minutes.
          - target: Είναι κρυμμένος στα στενά, δείτε τον χάρτη.
            meaning: It’s hidden in the lanes. Check the map.
      paul:
        isSmallTalk: true
        target: Εδώ κήρυξε ο Απόστολος Παύλος;
        english: Did the Apostle Paul preach here?
        responses:
          - target: Κατά την παράδοση, ναι.
            meaning: According to tradition, yes.
          - target: Έτσι λένε, εκεί που είναι το παρεκκλήσι.
            meaning: So they say, where the side chapel is.
      peacocks:
        isSmallTalk: true
        target: Έχει ακόμα παγόνια η μονή;
        english: Does the monastery still keep peacocks?
        responses:
          - target: Ναι, θα τα ακούσετε.
            meaning: Yes, you’ll hear them.
          - target: Κοιτάξτε στην άκρη της αυλής.
            meaning: Look at the edge of the courtyard.
      frescoes:
        isSmallTalk: true
        target: Γιατί είναι χτυπημένες οι τοιχογραφίες;
        english: Why are the frescoes chipped all over?
        responses:
          - target: Για να πιάσει ο σοβάς που τις σκέπασε.
            meaning: So the plaster that covered them would hold.
          - target: Τις είχαν καλύψει στα οθωμανικά χρόνια.
            meaning: They were covered over in Ottoman times.
