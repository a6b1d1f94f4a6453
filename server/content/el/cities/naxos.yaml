name: Naxos
localName: Νάξος
countryCode: GR
position: [37.07, 25.47]
radiusKm: 22
venues:
  portara:
    name: Portara
    localName: Πορτάρα
    englishName: Temple of Apollo
    scenario: outdoor_sight
    position: [37.1102, 25.3723]
    matchRadiusM: 140
    note: >-
      A huge marble doorway is all that stands of an unfinished temple. Take the causeway from the harbour only if waves are not washing
      over it. Come well before sunset for a place, and stay outside the ropes round the marble.
    phrases:
      walk-after-dark:
        target: Έχει φως στον δρόμο για να γυρίσουμε μετά το ηλιοβασίλεμα;
        english: Is the path lit for coming back after sunset?
        responses:
          - target: Λίγο. Προσέξτε στα σκαλιά.
            meaning: A little. Take care on the steps.
          - target: Καλύτερα να ανάψετε τον φακό στο κινητό σας.
            meaning: You’d better switch on your phone’s torch.
      causeway:
        target: Σκάει το κύμα στο δρομάκι για την Πορτάρα;
        english: Are waves breaking over the causeway to the Portara?
        responses:
          - target: Σήμερα ναι, θα γίνετε μούσκεμα.
            meaning: Today they are. You’ll get soaked.
          - target: Όχι, έπεσε ο αέρας.
            meaning: No, the wind has dropped.
      unfinished:
        isSmallTalk: true
        target: Γιατί δεν τελείωσε ποτέ ο ναός;
        english: Why was the temple never finished?
        responses:
          - target: Έπεσε ο τύραννος Λύγδαμης.
            meaning: The tyrant Lygdamis fell.
          - target: Σταμάτησαν τα έργα, και μετά πήραν τα μάρμαρα.
            meaning: Work stopped, and later the marble was taken.
      delos:
        isSmallTalk: true
        target: Η πύλη κοιτάζει προς τη Δήλο;
        english: Does the doorway face Delos?
        responses:
          - target: Ναι, γι’ αυτό λένε ότι ήταν του Απόλλωνα.
            meaning: Yes, which is why it’s thought to be Apollo’s.
          - target: Περίπου, βορειοδυτικά.
            meaning: Roughly, to the north-west.
      ariadne:
        isSmallTalk: true
        target: Εδώ άφησε ο Θησέας την Αριάδνη;
        english: Is this where Theseus left Ariadne?
        responses:
          - target: Έτσι λέει η παράδοση.
            meaning: So tradition says.
          - target: Ναι, και τη βρήκε ο Διόνυσος.
            meaning: Yes, and Dionysus found her.
  kastro:
    name: Kastro of Naxos
    localName: Κάστρο Νάξου
    englishName: Naxos Castle
    kind: Castle
    scenario: outdoor_sight
    position: [37.1058, 25.3773]
    matchRadiusM: 100
    note: >-
      The Venetian citadel is a lived-in quarter at the top of the old town. Its lanes are free to wander, and coats of arms mark the doors.
      Keep your voice down in the afternoon.
    phrases:
      gate:
        target: Πώς βρίσκω την Τρανή Πόρτα;
        english: How do I find the Trani Porta gate?
        responses:
          - target: Πάρτε όποιο στενό ανεβαίνει.
            meaning: Take any lane that goes up.
          - target: Στη βόρεια μεριά, δίπλα στον πύργο.
            meaning: On the north side, by the tower.
      cathedral:
        target: Είναι ανοιχτή η καθολική μητρόπολη;
        english: Is the Catholic cathedral open?
        responses:
          - target: Συνήθως το πρωί.
            meaning: Usually in the morning.
          - target: Ανοίγει για τη βραδινή λειτουργία.
            meaning: It opens for evening Mass.
      families:
        isSmallTalk: true
        target: Μένουν ακόμα απόγονοι των Βενετών;
        english: Do descendants of the Venetians still live here?
        responses:
          - target: Λίγες οικογένειες.
            meaning: A few families.
          - target: Ναι, δείτε τα οικόσημα στις πόρτες.
            meaning: Yes, look at the coats of arms over the doors.
      school:
        isSmallTalk: true
        target: Πού πήγε σχολείο ο Καζαντζάκης;
        english: Where did Kazantzakis go to school?
        responses:
          - target: Στην παλιά Εμπορική Σχολή.
            meaning: At the old Commercial School.
          - target: Εδώ πιο πάνω, κοντά στην πλατεία.
            meaning: Just up here, near the square.
  port:
    name: Port of Naxos
    localName: Λιμάνι Νάξου
    scenario: ferry
    position: [37.1075, 25.3725]
    matchRadiusM: 200
    note: >-
      Ferries dock right in front of the town, and the buses wait at the end of the pier. Passengers queue in covered lanes by ship, so show
      your ticket and ask “Se pia sirá?”. Have bags in hand when it docks, as turnarounds are very quick.
    phrases:
      small-cyclades:
        answerInput: time
        target: Πότε φεύγει ο Σκοπελίτης για τις Μικρές Κυκλάδες;
        english: When does the Skopelitis leave for the Small Cyclades?
        responses:
          - target: Το μεσημέρι, αν το επιτρέπει ο καιρός.
            meaning: Early afternoon, weather permitting.
          - target: Σήμερα δεν έχει δρομολόγιο.
            meaning: There’s no sailing today.
      paros:
        target: Γίνεται να πεταχτώ στην Πάρο για μία μέρα;
        english: Can I pop over to Paros for the day?
        responses:
          - target: Εύκολα, είναι κάτω από μία ώρα.
            meaning: Easily. It’s under an hour.
          - target: Ναι, κλείστε όμως την επιστροφή.
            meaning: Yes, but book the return.
      lane:
        target: Σε ποιον διάδρομο περιμένουμε για Κουφονήσια;
        english: Which lane do we wait in for Koufonisia?
        responses:
          - target: Στον δεξιό.
            meaning: The right-hand one.
          - target: Θα σας πει το λιμενικό.
            meaning: The coastguard will tell you.
      apeiranthos:
        target: Από το λιμάνι φεύγει το λεωφορείο για Απείρανθο;
        english: Does the Apeiranthos bus leave from the port?
        responses:
          - target: Ναι, βγάλτε εισιτήριο στο γραφείο.
            meaning: Yes, buy a ticket at the office.
          - target: Ναι, περνάει από Χαλκί και Φιλότι.
            meaning: Yes, it goes through Halki and Filoti.
  demeter:
    name: Temple of Demeter
    localName: Ναός της Δήμητρας
    scenario: archaeological_site
    position: [37.029, 25.4313]
    matchRadiusM: 150
    note: >-
      This all-marble temple stands in farmland near Sangri. Ask for “o naós tis Dímitras”, and walk the last stretch from the car park.
      Check whether the small museum below the hill is open, as it explains how the temple was reassembled.
    phrases:
      museum-open:
        target: Είναι ανοιχτό το μικρό μουσείο κάτω από τον ναό;
        english: Is the little museum below the temple open?
        responses:
          - target: Ναι, ακολουθήστε το μονοπάτι.
            meaning: Yes, follow the path.
          - target: Σήμερα όχι, μόνο ο ναός.
            meaning: Not today, only the temple.
      sangri:
        answerInput: number
        target: Πόσο περπάτημα είναι ως το Σαγκρί;
        english: How long a walk is it to Sangri?
        responses:
          - target: Καμιά σαρανταριά λεπτά.
            meaning: Forty minutes or so.
          - target: Μισή ώρα και κάτι, χωρίς σκιά.
            meaning: Over half an hour, with no shade.
      roof:
        isSmallTalk: true
        target: Ήταν μαρμάρινη ακόμα και η στέγη;
        english: Was even the roof made of marble?
        responses:
          - target: Ναι, και περνούσε το φως.
            meaning: Yes, and light came through it.
          - target: Ναι, δείτε τα κομμάτια στο μουσείο.
            meaning: Yes, see the pieces in the museum.
      church:
        isSmallTalk: true
        target: Έγινε εκκλησία αργότερα ο ναός;
        english: Did the temple become a church later?
        responses:
          - target: Ναι, με τα ίδια μάρμαρα.
            meaning: Yes, using the same marble.
          - target: Ναι, το εκκλησάκι μεταφέρθηκε δίπλα.
            meaning: Yes, the chapel was moved alongside.
      fields:
        isSmallTalk: true
        target: Γιατί τον έχτισαν μέσα στα χωράφια;
        english: Why did they build it among the fields?
        responses:
          - target: Η Δήμητρα ήταν θεά της σοδειάς.
            meaning: Demeter was goddess of the harvest.
          - target: Εδώ είναι η πιο εύφορη γη.
            meaning: This is the most fertile land.
  apollonas-kouros:
    name: Kouros of Apollonas
    localName: Κούρος του Απόλλωνα
    scenario: archaeological_site
    position: [37.1793, 25.5468]
    matchRadiusM: 150
    note: >-
      An unfinished statue over ten metres long lies in its ancient quarry above Apollonas. Steps lead up from the roadside. Do not climb on
      it.
    phrases:
      coast:
        target: Να γυρίσω στη Χώρα από τον παραλιακό;
        english: Should I go back to town by the coast road?
        responses:
          - target: Ναι, είναι ωραίος, αλλά όλο στροφές.
            meaning: Yes, it’s lovely, but all bends.
          - target: Ναι, πριν νυχτώσει, και με γεμάτο ντεπόζιτο.
            meaning: Yes, before dark, and with a full tank.
      left:
        isSmallTalk: true
        target: Γιατί τον παράτησαν στο λατομείο;
        english: Why did they abandon him in the quarry?
        responses:
          - target: Μάλλον ράγισε το μάρμαρο.
            meaning: The marble probably cracked.
          - target: Ίσως ήταν πολύ βαρύς για μεταφορά.
            meaning: Perhaps he was too heavy to move.
      beard:
        isSmallTalk: true
        target: Αφού έχει γένια, μήπως είναι ο Διόνυσος;
        english: Since he has a beard, might he be Dionysus?
        responses:
          - target: Έτσι πιστεύουν οι αρχαιολόγοι.
            meaning: That’s what archaeologists believe.
          - target: Πιθανόν, αλλά όλοι τον λένε κούρο.
            meaning: Possibly, but everyone calls him a kouros.
      others:
        isSmallTalk: true
        target: Υπάρχουν κι άλλοι κούροι στη Νάξο;
        english: Are there other kouroi on Naxos?
        responses:
          - target: Δύο, κοντά στις Μέλανες.
            meaning: Two, near Melanes.
          - target: Ναι, στο Φλεριό, πιο μικροί.
            meaning: Yes, smaller ones at Flerio.
  vallindras:
    name: Vallindras Distillery
    localName: Αποστακτήριο Βαλληνδρά
    kind: Distillery
    scenario: bar
    position: [37.0635, 25.4828]
    matchRadiusM: 70
    note: >-
      The Vallindras family has distilled kítron in Halki since 1896. Look round the old stills, then ask “Na dokimáso?” at the tasting
      counter. Green is the sweetest of the three colours and yellow the strongest; buy a small bottle if you enjoy it.
    phrases:
      colours:
        target: Τι διαφορά έχουν τα τρία χρώματα στο κίτρο;
        english: What’s the difference between the three colours of kitron?
        responses:
          - target: Το πράσινο είναι το πιο γλυκό.
            meaning: The green is the sweetest.
          - target: Το κίτρινο είναι το πιο δυνατό.
            meaning: The yellow is the strongest.
      serve:
        target: Το κίτρο πίνεται πριν ή μετά το φαγητό;
        english: Is kitron drunk before or after a meal?
        responses:
          - target: Μετά, για χωνευτικό.
            meaning: After, as a digestif.
          - target: Το λευκό και πριν, με πάγο.
            meaning: The clear one before too, with ice.
      leaves:
        isSmallTalk: true
        target: Γίνεται από τον καρπό ή από τα φύλλα;
        english: Is it made from the fruit or the leaves?
        responses:
          - target: Από τα φύλλα της κιτριάς.
            meaning: From the leaves of the citron tree.
          - target: Από τα φύλλα, ο καρπός γίνεται γλυκό.
            meaning: The leaves. The fruit becomes a preserve.
      still:
        isSmallTalk: true
        target: Δουλεύει ακόμα ο χάλκινος άμβυκας;
        english: Is the copper alembic still in use?
        responses:
          - target: Ναι, τον χειμώνα.
            meaning: Yes, in winter.
          - target: Ναι, περάστε να τον δείτε.
            meaning: Yes, come through and see it.
  drosiani:
    name: Panagia Drosiani
    localName: Παναγία Δροσιανή
    kind: Church
    scenario: place_of_worship
    position: [37.0808, 25.4945]
    matchRadiusM: 130
    note: >-
      One of the oldest churches in the Balkans stands among olives below Moni. Its faded frescoes go back to the seventh century. A
      villager usually minds the door; leave a small donation and take no photographs.
    phrases:
      church-open:
        target: Είναι ανοιχτή η Δροσιανή να δούμε τις τοιχογραφίες;
        english: Is the Drosiani open so we can see the frescoes?
        responses:
          - target: Ναι, περάστε, αλλά χωρίς φωτογραφίες.
            meaning: Yes, go in, but no photographs.
          - target: Τώρα είναι κλειστά, ρωτήστε στο χωριό.
            meaning: It’s closed now. Ask in the village.
      weaving:
        target: Τα υφαντά απέξω είναι από τη Μονή;
        english: Is the weaving outside from Moni village?
        responses:
          - target: Ναι, στον αργαλειό τα φτιάχνουμε.
            meaning: Yes, we make it on the loom.
          - target: Ναι, έχει κι άλλα στο χωριό.
            meaning: Yes, there’s more in the village.
      frescoes:
        isSmallTalk: true
        target: Πόσο παλιές είναι οι τοιχογραφίες της Δροσιανής;
        english: How old are the Drosiani frescoes?
        responses:
          - target: Οι πρώτες είναι του έβδομου αιώνα.
            meaning: The earliest are seventh-century.
          - target: Πάνω από χίλια τριακόσια χρόνια.
            meaning: Over thirteen hundred years.
      name:
        isSmallTalk: true
        target: Γιατί τη λένε Δροσιανή;
        english: Why is she called Drosiani, “the dewy one”?
        responses:
          - target: Λένε ότι η εικόνα ιδρώνει πριν από κίνδυνο.
            meaning: They say the icon sweats before danger.
          - target: Γιατί έφερε βροχή σε ξηρασία.
            meaning: Because she brought rain in a drought.
      dome:
        isSmallTalk: true
        target: Είναι δύο οι μορφές του Χριστού στον τρούλο;
        english: Are there two figures of Christ in the dome?
        responses:
          - target: Ναι, είναι πολύ σπάνιο.
            meaning: Yes, it’s very rare.
          - target: Ναι, περιμένετε να συνηθίσει το μάτι.
            meaning: Yes. Wait for your eyes to adjust.
  agios-prokopios:
    name: Agios Prokopios Beach
    localName: Παραλία Αγίου Προκοπίου
    scenario: beach
    position: [37.075, 25.349]
    matchRadiusM: 550
    note: >-
      Coarse golden sand and clear water make this the island’s best-known beach. The shore shelves quickly, so stay close to children.
      Sunbeds belong to the cafés behind, so ask “Póso káni i xaplóstra?” for the price before you lie down.
    phrases:
      stelida:
        target: Προς τη Στελίδα έχει ελεύθερη παραλία;
        english: Is there a free stretch of beach towards Stelida?
        responses:
          - target: Ναι, ένα μεγάλο κομμάτι χωρίς ξαπλώστρες.
            meaning: Yes, a long stretch with no sunbeds.
          - target: Ναι, αλλά φέρτε δική σας ομπρέλα.
            meaning: Yes, but bring your own parasol.
      agia-anna:
        target: Ενώνεται η παραλία με την Αγία Άννα;
        english: Does the beach join up with Agia Anna?
        responses:
          - target: Ναι, δέκα λεπτά περπάτημα.
            meaning: Yes, a ten-minute walk.
          - target: Ναι, και μετά αρχίζει η Πλάκα.
            meaning: Yes, and then Plaka begins.
      toddler:
        target: Για νήπια είναι καλύτερος ο Άγιος Γεώργιος;
        english: Is Agios Georgios better for toddlers?
        responses:
          - target: Ναι, εδώ βαθαίνει γρήγορα.
            meaning: Yes, it gets deep quickly here.
          - target: Στην άκρη με τα βραχάκια είναι ρηχά κι εδώ.
            meaning: At the rocky end it’s shallow here too.
      lakes:
        isSmallTalk: true
        target: Τι είναι οι ροζ λίμνες πίσω από την άμμο;
        english: What are the pink lakes behind the sand?
        responses:
          - target: Παλιές αλυκές.
            meaning: Old salt pans.
          - target: Αλυκές, το καλοκαίρι ξεραίνονται.
            meaning: Salt pans. They dry out in summer.
  tziblakis:
    name: Tziblakis
    localName: Τζιμπλάκης
    kind: Grocer
    scenario: market
    position: [37.1038, 25.377]
    matchRadiusM: 70
    note: >-
      This old family grocer’s is crammed with cheeses, herbs, baskets and pots. Most things are sold loose by weight. Ask for a sliver
      before choosing a cheese.
    phrases:
      graviera:
        target: Κόψτε μου μισό κιλό ναξιώτικη γραβιέρα.
        english: Cut me half a kilo of Naxos graviera.
        responses:
          - target: Φρέσκια ή παλαιωμένη;
            meaning: Young or mature?
          - target: Να την κλείσω για ταξίδι;
            meaning: Shall I seal it for travelling?
      arseniko:
        target: Τι γεύση έχει το αρσενικό Νάξου;
        english: What does Naxos arseniko cheese taste like?
        responses:
          - target: Πικάντικο και σκληρό, δοκιμάστε.
            meaning: Sharp and hard. Try some.
          - target: Πιο δυνατό από τη γραβιέρα.
            meaning: Stronger than graviera.
      oregano:
        target: Η ρίγανη είναι από τα βουνά του νησιού;
        english: Is the oregano from the island’s mountains?
        responses:
          - target: Ναι, μαζεμένη στο χέρι.
            meaning: Yes, picked by hand.
          - target: Ναι, μυρίστε και το θρούμπι.
            meaning: Yes, smell the savory too.
      baskets:
        target: Πουλιούνται τα καλάθια που κρέμονται;
        english: Are the hanging baskets for sale?
        responses:
          - target: Όλα, ποιο να κατεβάσω;
            meaning: All of them. Which shall I get down?
          - target: Ναι, σε αυτά στράγγιζαν το τυρί.
            meaning: Yes, they used to drain cheese in those.
  airport:
    name: Naxos Airport
    localName: Αεροδρόμιο Νάξου
    scenario: airport
    position: [37.0812, 25.3682]
    matchRadiusM: 600
    note: >-
      Only small propeller planes from Athens use this tiny airport. Cabin baggage limits are tight, so ask at check-in what must go in the
      hold. Book a taxi before you land, and eat in town, as there is little in the terminal.
    phrases:
      propeller:
        target: Χωράει η τσάντα μου στο ελικοφόρο;
        english: Will my bag fit on the propeller plane?
        responses:
          - target: Κάτω από το κάθισμα, ναι.
            meaning: Under the seat, yes.
          - target: Θα την αφήσετε στη σκάλα.
            meaning: You’ll leave it at the steps.
      ferry:
        target: Αν ακυρωθεί η πτήση, προλαβαίνω το καράβι από τη Χώρα;
        english: If the flight is cancelled, can I make the ferry from town?
        responses:
          - target: Ναι, το λιμάνι είναι δέκα λεπτά.
            meaning: Yes, the port is ten minutes away.
          - target: Μόνο το βραδινό.
            meaning: Only the evening one.
      cheese:
        target: Περνάει η γραβιέρα από τον έλεγχο;
        english: Will graviera get through security?
        responses:
          - target: Το σκληρό τυρί περνάει.
            meaning: Hard cheese is fine.
          - target: Ναι, αλλά δείτε τι επιτρέπει η χώρα σας.
            meaning: Yes, but check what your country allows.
      plaka:
        target: Θα βρω ταξί για την Πλάκα ή να τηλεφωνήσω;
        english: Will I find a taxi to Plaka beach, or should I phone?
        responses:
          - target: Τηλεφωνήστε, δεν περιμένουν πάντα.
            meaning: Phone. They aren’t always waiting.
          - target: Έρχονται όταν προσγειώνεται αεροπλάνο.
            meaning: They come when a plane lands.
