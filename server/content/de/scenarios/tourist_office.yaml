note: >-
  Look for a sign with an “i”, usually at the station or on the main square. Staff can book tours and rooms. Ask whether your stay comes
  with a guest card before buying a pass, as it may already cover transport or cable cars.
sections:
  At the desk:
    how-long-staying:
      speakerRole: staff
      target: Wie lange sind Sie hier?
      english: How long are you here for?
      responses:
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration}
        - target: Nur heute.
          meaning: Just today.
    interests:
      speakerRole: staff
      target: Wofür interessieren Sie sich?
      english: What are you interested in?
      responses:
        - target: Für Geschichte und Museen.
          meaning: History and museums.
        - target: Für Natur und Wandern.
          meaning: Nature and walking.
    have-guest-card:
      speakerRole: staff
      target: Haben Sie schon eine Gästekarte?
      english: Do you have a guest card yet?
      responses:
        - target: Ja, vom Hotel.
          meaning: Yes, from the hotel.
        - target: Nein, wo bekomme ich die?
          meaning: No, where do I get one?
    ask-town-map:
      intent: ask_town_map
      target: Haben Sie einen Stadtplan?
      english: Do you have a map of the town?
      responses:
        - target: Ja, der ist kostenlos.
          meaning: Yes, it’s free.
        - target: Auf Deutsch oder Englisch?
          meaning: In German or English?
          answers:
            - target: Auf Englisch, bitte.
              english: In English, please.
            - target: Das ist mir egal.
              english: I don’t mind.
    ask-sights:
      intent: ask_sights
      target: Was sollte man sich hier ansehen?
      english: What’s worth seeing here?
      responses:
        - target: Fangen Sie in der Altstadt an.
          meaning: Start in the old town.
        - target: Ich kreuze Ihnen das Wichtigste an.
          meaning: I’ll mark the main sights for you.
    ask-city-pass:
      intent: ask_city_pass
      target: Gibt es einen Citypass für Touristen?
      english: Is there a city pass?
      responses:
        - target: Ja, für einen, zwei oder drei Tage.
          meaning: Yes, for one, two or three days.
        - target: Nein, nur einen Museumspass.
          meaning: No, only a museum pass.
    ask-find-accommodation:
      intent: ask_find_accommodation
      target: Können Sie mir helfen, ein Zimmer zu finden?
      english: Can you help me find a room?
      responses:
        - target: Für wie viele Personen?
          meaning: For how many people?
          answers:
            - target: Für {people}.
              english: For {people}.
              slots: {people: person_count}
            - target: Nur für mich.
              english: Just for me.
        - target: Wegen der Messe ist alles ausgebucht.
          meaning: Everything’s booked because of the trade fair.
    ask-accessible-sights:
      intent: ask_accessible_sights
      target: Welche Sehenswürdigkeiten sind rollstuhlgerecht?
      english: Which sights are wheelchair accessible?
      responses:
        - target: Die sind in diesem Plan markiert.
          meaning: They’re marked on this map.
        - target: Die meisten, aber es gibt viel Kopfsteinpflaster.
          meaning: Most of them, but there are a lot of cobbles.
  Tours and outings:
    ask-walking-tour:
      intent: ask_walking_tour
      target: Gibt es einen Stadtrundgang auf Englisch?
      english: Is there a walking tour in English?
      responses:
        - target: Ja, täglich um elf.
          meaning: Yes, daily at eleven.
        - target: Nur am Wochenende.
          meaning: Only at weekends.
    book-tour:
      intent: book_tour
      target: Ich möchte diese Tour für {people} buchen.
      english: I’d like to book this tour for {people}.
      slots: {people: person_count}
      responses:
        - target: Für welchen Tag?
          meaning: For which day?
          answers:
            - target: Für {day}.
              english: For {day}.
              slots: {day: bare_day}
            - target: Wann ist noch etwas frei?
              english: When is there still space?
        - target: Die ist leider ausgebucht.
          meaning: It’s fully booked, I’m afraid.
    ask-meeting-point:
      intent: ask_meeting_point
      target: Wo beginnt die Tour?
      english: Where does the tour start?
      responses:
        - target: Hier vor der Tür.
          meaning: Just outside here.
        - target: Am Brunnen vor dem Rathaus.
          meaning: At the fountain in front of the town hall.
    ask-day-trip:
      intent: ask_day_trip
      target: Können Sie einen Tagesausflug empfehlen?
      english: Can you suggest a day trip?
      responses:
        - target: Sind Sie mit dem Auto da?
          meaning: Are you here by car?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein, wir fahren mit der Bahn.
              english: No, we’re travelling by train.
        - target: In dieser Broschüre sind gute Vorschläge.
          meaning: There are good suggestions in this brochure.
    ask-bike-hire:
      intent: ask_bike_hire
      target: Wo kann ich ein Fahrrad leihen?
      english: Where can I hire a bike?
      responses:
        - target: Am Bahnhof ist ein Verleih.
          meaning: There’s a hire shop at the station.
        - target: Die Stadträder gibt es per App.
          meaning: You get the city bikes by app.
    hiking-map:
      target: Haben Sie eine Wanderkarte?
      english: Do you have a walking map?
      responses:
        - target: Ja, mit allen Wegen und Gasthäusern.
          meaning: Yes, with all the paths and inns.
        - target: Die gibt es in der Buchhandlung.
          meaning: You can get one at the bookshop.
    ask-weather-forecast:
      intent: ask_weather_forecast
      target: Wie wird das Wetter?
      english: What’s the weather forecast?
      responses:
        - target: Es bleibt sonnig und trocken.
          meaning: It’ll stay sunny and dry.
        - target: Am Nachmittag soll es Gewitter geben.
          meaning: Thunderstorms are forecast for the afternoon.
  What is on:
    ask-events:
      intent: ask_events
      target: Was ist heute Abend los?
      english: What’s on tonight?
      responses:
        - target: Es gibt ein Konzert in der Kirche.
          meaning: There’s a concert in the church.
        - target: Heute nichts Besonderes.
          meaning: Nothing special tonight.
    ask-child-activities:
      intent: ask_child_activities
      target: Was gibt es hier für Kinder?
      english: What is there for children?
      responses:
        - target: Das Schwimmbad und einen großen Spielplatz.
          meaning: The swimming pool and a big playground.
        - target: Hier ist unser Familienprogramm.
          meaning: Here’s our family programme.
    ask-rainy-day:
      intent: ask_rainy_day
      target: Was können wir bei Regen machen?
      english: What can we do if it rains?
      responses:
        - target: Gehen Sie ins Stadtmuseum.
          meaning: Go to the town museum.
        - target: Das Hallenbad hat bis abends offen.
          meaning: The indoor pool is open until evening.
    ask-free-sights:
      intent: ask_free_sights
      target: Was kann man kostenlos besichtigen?
      english: What can I see for free?
      responses:
        - target: Die Parks und die meisten Kirchen.
          meaning: The parks and most churches.
        - target: Ich gebe Ihnen eine Liste.
          meaning: I’ll give you a list.
    ask-local-restaurant:
      intent: ask_local_restaurant
      target: Wo gehen die Einheimischen essen?
      english: Where do locals go to eat?
      responses:
        - target: In den Gasthäusern abseits vom Marktplatz.
          meaning: At the inns away from the market square.
        - target: Ich schreibe Ihnen zwei Adressen auf.
          meaning: I’ll write down two addresses for you.
    ask-market-day:
      intent: ask_market_day
      target: An welchem Tag ist Markt?
      english: Which day is the market?
      responses:
        - target: Samstags am Vormittag.
          meaning: On Saturday mornings.
        - target: Jeden Tag außer Sonntag.
          meaning: Every day except Sunday.
    christmas-market:
      target: Wann beginnt der Weihnachtsmarkt?
      english: When does the Christmas market start?
      responses:
        - target: Ende November.
          meaning: At the end of November.
        - target: Der hat schon geöffnet.
          meaning: It’s already open.
    ask-area-safety:
      intent: ask_area_safety
      target: Ist diese Gegend nachts sicher?
      english: Is this area safe at night?
      responses:
        - target: Im Allgemeinen schon, achten Sie aber auf Ihre Tasche.
          meaning: Generally yes, but watch your bag.
        - target: Spät in der Nacht würde ich lieber ein Taxi nehmen.
          meaning: Late at night I’d take a taxi.
