note: >-
  Many towns have only a seasonal information kiosk, so travel agencies by the port often do the same job and sell the excursions. Ask for
  this week’s bus and boat times, since they change with the season. In summer, ask about village feasts, “panigýria”, where visitors are
  welcome.
sections:
  What to see:
    how-many-days:
      speakerRole: staff
      target: Πόσες μέρες θα μείνετε;
      english: How many days are you staying?
      responses:
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration=three_days}
        - target: Μόνο σήμερα.
          meaning: Just today.
    interests:
      speakerRole: staff
      target: Τι σας ενδιαφέρει;
      english: What are you interested in?
      responses:
        - target: Τα αρχαία και τα μουσεία.
          meaning: Ancient sites and museums.
        - target: Οι παραλίες.
          meaning: The beaches.
        - target: Η πεζοπορία.
          meaning: Walking.
    ask-town-map:
      intent: ask_town_map
      target: Έχετε χάρτη της πόλης;
      english: Do you have a map of the town?
      responses:
        - target: Ναι, ορίστε.
          meaning: Yes, here you are.
        - target: Τελείωσαν, σκανάρετε αυτόν τον κωδικό.
          meaning: We’ve run out. Scan this code.
    ask-sights:
      intent: ask_sights
      target: Τι αξίζει να δει κανείς εδώ;
      english: What’s worth seeing here?
      responses:
        - target: Την παλιά πόλη και το κάστρο.
          meaning: The old town and the castle.
        - target: Θα σας τα σημειώσω στον χάρτη.
          meaning: I’ll mark it all on the map.
    ask-events:
      intent: ask_events
      target: Τι εκδηλώσεις έχει απόψε;
      english: What’s on tonight?
      responses:
        - target: Έχει συναυλία στην πλατεία.
          meaning: There’s a concert in the square.
        - target: Απόψε τίποτα.
          meaning: Nothing tonight.
    village-feast:
      target: Έχει κανένα πανηγύρι αυτές τις μέρες;
      english: Is there a village feast in the next few days?
      responses:
        - target: Ναι, το Σάββατο, με ζωντανή μουσική.
          meaning: Yes, on Saturday, with live music.
        - target: Τα περισσότερα είναι τον Αύγουστο.
          meaning: Most are in August.
    ask-child-activities:
      intent: ask_child_activities
      target: Τι υπάρχει για παιδιά;
      english: What is there for children?
      responses:
        - target: Τι ηλικία έχει το παιδί;
          meaning: How old is the child?
          answers:
            - target: Είναι {child_age}.
              english: Aged {child_age}.
              slots: {child_age: child_age}
            - target: Είναι {month_age}.
              english: '{month_age} old.'
              slots: {month_age: month_age}
        - target: Το τρενάκι και η παιδική χαρά.
          meaning: The road train and the playground.
    ask-rainy-day:
      intent: ask_rainy_day
      target: Τι μπορούμε να κάνουμε αν βρέξει;
      english: What can we do if it rains?
      responses:
        - target: Πηγαίνετε στο μουσείο.
          meaning: Go to the museum.
        - target: Μια επίσκεψη σε οινοποιείο.
          meaning: Visit a winery.
    ask-free-sights:
      intent: ask_free_sights
      target: Τι μπορώ να δω δωρεάν;
      english: What can I see for free?
      responses:
        - target: Τις εκκλησίες και το παλιό λιμάνι.
          meaning: The churches and the old harbour.
        - target: Τα τείχη, απέξω.
          meaning: The walls, from outside.
    ask-accessible-sights:
      intent: ask_accessible_sights
      target: Ποια αξιοθέατα είναι προσβάσιμα με αναπηρικό αμαξίδιο;
      english: Which sights are wheelchair accessible?
      responses:
        - target: Το μουσείο και ο παραλιακός πεζόδρομος.
          meaning: The museum and the seafront promenade.
        - target: Λίγα, έχει παντού σκαλιά.
          meaning: Few. There are steps everywhere.
  Tours:
    ask-walking-tour:
      intent: ask_walking_tour
      target: Υπάρχει ξενάγηση με τα πόδια στα αγγλικά;
      english: Is there a walking tour in English?
      responses:
        - target: Ναι, κάθε πρωί στις δέκα.
          meaning: Yes, every morning at ten.
        - target: Μόνο με ιδιωτικό ξεναγό.
          meaning: Only with a private guide.
    book-tour:
      intent: book_tour
      target: Θέλω να κλείσω αυτή την εκδρομή για {person_count}.
      english: I’d like to book this tour for {person_count}.
      slots: {person_count: person_count}
      responses:
        - target: Για ποια μέρα;
          meaning: For which day?
          answers:
            - target: '{for_day}.'
              english: '{for_day}.'
              slots: {for_day: for_day}
            - target: Όποτε έχει θέσεις.
              english: Whenever there are places.
        - target: Δεν έχει άλλες θέσεις.
          meaning: There are no places left.
    where-staying:
      speakerRole: staff
      target: Πού μένετε;
      english: Where are you staying?
      responses:
        - target: Στο ξενοδοχείο {name}.
          meaning: At the {name} hotel.
          slots: {name: hotel_name}
        - target: Κοντά {place}.
          meaning: Near {place}.
          slots: {place: place}
    ask-meeting-point:
      intent: ask_meeting_point
      target: Από πού ξεκινάει η ξενάγηση;
      english: Where does the tour start?
      responses:
        - target: Από εδώ μπροστά.
          meaning: Right outside here.
        - target: Σας παίρνουμε από το ξενοδοχείο.
          meaning: We pick you up at your hotel.
    ask-city-pass:
      intent: ask_city_pass
      target: Υπάρχει ενιαίο εισιτήριο για τα αξιοθέατα της πόλης;
      english: Is there a pass for the city’s sights?
      responses:
        - target: Ναι, ισχύει για τρεις μέρες.
          meaning: Yes, it’s valid for three days.
        - target: Όχι, πληρώνετε στο καθένα.
          meaning: No, you pay at each one.
    ask-day-trip:
      intent: ask_day_trip
      target: Μου προτείνετε μια ημερήσια εκδρομή;
      english: Can you suggest a day trip?
      responses:
        - target: Έχετε αυτοκίνητο;
          meaning: Do you have a car?
          answers:
            - target: Ναι.
              english: Yes.
            - target: Όχι.
              english: No.
        - target: Πάρτε το καραβάκι για απέναντι.
          meaning: Take the little boat across.
  Practical:
    ask-find-accommodation:
      intent: ask_find_accommodation
      target: Με βοηθάτε να βρω δωμάτιο;
      english: Can you help me find a room?
      responses:
        - target: Για πόσα βράδια;
          meaning: For how many nights?
          answers:
            - target: Για {night_count}.
              english: For {night_count}.
              slots: {night_count: night_count}
            - target: Μόνο για απόψε.
              english: Just for tonight.
        - target: Δεν κάνουμε κρατήσεις, ορίστε μια λίστα.
          meaning: We don’t make bookings. Here’s a list.
    ask-local-restaurant:
      intent: ask_local_restaurant
      target: Πού τρώνε οι ντόπιοι;
      english: Where do locals go to eat?
      responses:
        - target: Στα στενά πίσω από την αγορά.
          meaning: In the lanes behind the market.
        - target: Πάνω στο χωριό.
          meaning: Up in the village.
    ask-bike-hire:
      intent: ask_bike_hire
      target: Πού μπορώ να νοικιάσω ποδήλατο;
      english: Where can I hire a bike?
      responses:
        - target: Στο λιμάνι.
          meaning: At the port.
        - target: Εδώ νοικιάζουν μόνο μηχανάκια.
          meaning: They only hire out scooters here.
    ask-market-day:
      intent: ask_market_day
      target: Ποια μέρα έχει λαϊκή;
      english: Which day is the street market?
      responses:
        - target: Κάθε Σάββατο πρωί.
          meaning: Every Saturday morning.
        - target: Κάθε μέρα σε άλλη γειτονιά.
          meaning: In a different neighbourhood each day.
    ask-weather-forecast:
      intent: ask_weather_forecast
      target: Τι καιρό θα κάνει;
      english: What’s the weather forecast?
      responses:
        - target: Ήλιο και πολλή ζέστη.
          meaning: Sunny and very hot.
        - target: Θα φυσάει δυνατά.
          meaning: It’ll be very windy.
        - target: Περιμένουμε βροχή.
          meaning: We’re expecting rain.
    ask-area-safety:
      intent: ask_area_safety
      target: Είναι ασφαλής αυτή η περιοχή τη νύχτα;
      english: Is this area safe at night?
      responses:
        - target: Γενικά ναι, προσέχετε τα πράγματά σας.
          meaning: Generally, yes. Watch your belongings.
        - target: Αργά τη νύχτα καλύτερα να πάρετε ταξί.
          meaning: Late at night, you’d better take a taxi.
