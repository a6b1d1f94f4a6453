note: >-
  Staff usually speak English and can book tours. Ask for a map of the “knooppunten”, the numbered junctions that make up cycling and
  walking routes. Many museums close one day a week, so check before you plan.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Many offices are signed “VVV”.
  - countryCodes: [BE]
    text: >-
      Look for “Toerisme” or “Visit” followed by the town’s name.
sections:
  Seeing the town:
    how-long-in-town:
      speakerRole: staff
      target: Hoe lang blijft u in de stad?
      english: How long are you in town?
      responses:
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration=two_days}
        - target: Alleen vandaag.
          meaning: Just today.
    what-interests:
      speakerRole: staff
      target: Waar houdt u van?
      english: What are you interested in?
      responses:
        - target: Van kunst en geschiedenis.
          meaning: Art and history.
        - target: Van natuur.
          meaning: Nature.
        - target: Van lekker eten.
          meaning: Good food.
    ask-town-map:
      intent: ask_town_map
      target: Heeft u een plattegrond van de stad?
      english: Do you have a map of the town?
      responses:
        - target: Ja, deze is gratis.
          meaning: Yes, this one’s free.
        - target: Ja, die kost twee euro.
          meaning: Yes, it’s two euros.
    ask-sights:
      intent: ask_sights
      target: Wat is hier de moeite waard om te zien?
      english: What’s worth seeing here?
      responses:
        - target: Begin in het oude centrum.
          meaning: Start in the old centre.
        - target: Ik kruis het aan op de kaart.
          meaning: I’ll mark it on the map.
    ask-events:
      intent: ask_events
      target: Wat is er vanavond te doen?
      english: What’s on tonight?
      responses:
        - target: Er is een concert in de kerk.
          meaning: There’s a concert in the church.
        - target: Vanavond is er niet veel.
          meaning: There’s not much on tonight.
    ask-child-activities:
      intent: ask_child_activities
      target: Wat is er voor kinderen te doen?
      english: What is there for children?
      responses:
        - target: Hoe oud is de jongste?
          meaning: How old is the youngest?
          answers:
            - target: De jongste is {age} jaar.
              english: The youngest is {age}.
              slots: {age: child_age=5}
            - target: Nog geen jaar.
              english: Under a year old.
        - target: Er is een kinderboerderij in het park.
          meaning: There’s a children’s farm in the park.
    ask-rainy-day:
      intent: ask_rainy_day
      target: Wat kunnen we doen als het regent?
      english: What can we do if it rains?
      responses:
        - target: Ga naar een museum.
          meaning: Go to a museum.
        - target: Er is een overdekt zwembad.
          meaning: There’s an indoor swimming pool.
    ask-free-sights:
      intent: ask_free_sights
      target: Wat kan ik gratis bekijken?
      english: What can I see for free?
      responses:
        - target: De parken en sommige kerken.
          meaning: The parks and some churches.
        - target: Deze wandelroute kost niets.
          meaning: This walking route costs nothing.
    ask-accessible-sights:
      intent: ask_accessible_sights
      target: Welke bezienswaardigheden zijn toegankelijk met een rolstoel?
      english: Which sights are wheelchair accessible?
      responses:
        - target: Ik heb er een lijst van.
          meaning: I have a list of them.
        - target: De meeste musea wel, de torens niet.
          meaning: Most museums are, but not the towers.
  Tours and passes:
    ask-walking-tour:
      intent: ask_walking_tour
      target: Is er een stadswandeling in het Engels?
      english: Is there a walking tour in English?
      responses:
        - target: Ja, om half twee.
          meaning: Yes, at half past one.
        - target: Alleen in het weekend.
          meaning: Only at weekends.
    book-tour:
      intent: book_tour
      target: Ik wil deze rondleiding boeken voor {people}.
      english: I’d like to book this tour for {people}.
      slots: {people: person_count}
      responses:
        - target: Voor welke dag?
          meaning: For which day?
          answers:
            - target: Voor {day}.
              english: For {day}.
              slots: {day: day=tomorrow}
            - target: Dat maakt niet uit.
              english: I don’t mind.
        - target: Die is helaas vol.
          meaning: It’s full, I’m afraid.
    morning-or-afternoon:
      speakerRole: staff
      target: Wilt u ’s ochtends of ’s middags?
      english: Would you like morning or afternoon?
      responses:
        - target: In de ochtend, graag.
          meaning: In the morning, please.
        - target: In de middag, graag.
          meaning: In the afternoon, please.
    ask-meeting-point:
      intent: ask_meeting_point
      target: Waar begint de rondleiding?
      english: Where does the tour start?
      responses:
        - target: Hier voor de deur.
          meaning: Right outside.
        - target: Bij het stadhuis.
          meaning: At the town hall.
    ask-city-pass:
      intent: ask_city_pass
      target: Is er een stadspas voor toeristen?
      english: Is there a city pass for tourists?
      responses:
        - target: Ja, voor één, twee of drie dagen.
          meaning: Yes, for one, two or three days.
        - target: Nee, u koopt losse kaartjes.
          meaning: No, you buy separate tickets.
    ask-day-trip:
      intent: ask_day_trip
      target: Weet u een leuke dagtrip?
      english: Can you suggest a day trip?
      responses:
        - target: Met de trein of met de fiets?
          meaning: By train or by bike?
          answers:
            - target: Met de trein.
              english: By train.
            - target: Met de fiets.
              english: By bike.
        - target: In deze folder staan er een paar.
          meaning: There are a few in this leaflet.
    cycle-network-map:
      target: Heeft u een kaart met fietsknooppunten?
      english: Do you have a map of the numbered cycle junctions?
      responses:
        - target: Ja, van de hele streek.
          meaning: Yes, for the whole area.
        - target: Die staan ook online.
          meaning: They’re online too.
  Practical:
    ask-find-accommodation:
      intent: ask_find_accommodation
      target: Kunt u me helpen een kamer te vinden?
      english: Can you help me find a room?
      responses:
        - target: Voor hoeveel nachten?
          meaning: For how many nights?
          answers:
            - target: '{nights}.'
              english: '{nights}.'
              slots: {nights: night_count}
            - target: Alleen vannacht.
              english: Just tonight.
        - target: Bijna alles is volgeboekt.
          meaning: Almost everything is booked up.
    ask-local-restaurant:
      intent: ask_local_restaurant
      target: Waar gaan de inwoners zelf uit eten?
      english: Where do locals go to eat?
      responses:
        - target: In de straatjes achter de markt.
          meaning: In the little streets behind the market square.
        - target: Ik schrijf een paar adressen op.
          meaning: I’ll write down a few addresses.
    ask-bike-hire:
      intent: ask_bike_hire
      target: Waar kan ik een fiets huren?
      english: Where can I hire a bike?
      responses:
        - target: Vlak bij het station.
          meaning: Right by the station.
        - target: Dat kan hier bij ons.
          meaning: You can do that here.
    ask-market-day:
      intent: ask_market_day
      target: Op welke dag is er markt?
      english: Which day is the market?
      responses:
        - target: Op zaterdag.
          meaning: On Saturdays.
        - target: Op woensdagochtend.
          meaning: On Wednesday mornings.
    ask-weather-forecast:
      intent: ask_weather_forecast
      target: Wat voor weer wordt het?
      english: What’s the weather forecast?
      responses:
        - target: Droog, maar veel wind.
          meaning: Dry, but very windy.
        - target: Er komen buien.
          meaning: Showers are on the way.
    ask-area-safety:
      intent: ask_area_safety
      target: Is deze buurt ’s nachts veilig?
      english: Is this area safe at night?
      responses:
        - target: Over het algemeen wel, maar let op zakkenrollers.
          meaning: Generally, yes, but watch out for pickpockets.
        - target: Ik zou ’s nachts een taxi nemen.
          meaning: I’d take a taxi at night.
