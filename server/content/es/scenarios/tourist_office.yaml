note: >-
  Look for “Oficina de Turismo”; small ones often close for lunch. Staff usually ask where you are from, for their statistics. Ask about
  local holidays and fiestas, which can close shops, streets and sights.
sections:
  Getting started:
    where-visiting-from:
      speakerRole: staff
      target: ¿De dónde nos visita? Es para la estadística.
      english: Where are you visiting from? It’s for our statistics.
      responses:
        - target: '{origin}.'
          meaning: '{origin}.'
          slots: {origin: from_country}
        - target: Vivo en España.
          meaning: I live in Spain.
    how-long-in-town:
      speakerRole: staff
      target: ¿Cuánto tiempo va a estar?
      english: How long will you be here?
      responses:
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration=two_days}
        - target: Solo unas horas.
          meaning: Just a few hours.
    ask-town-map:
      intent: ask_town_map
      target: ¿Tiene un plano de la ciudad?
      english: Do you have a map of the town?
      responses:
        - target: Sí, mire, estamos aquí.
          meaning: Yes, look, we’re here.
        - target: Solo en digital, con este código.
          meaning: Only a digital one, with this code.
    ask-sights:
      intent: ask_sights
      target: ¿Qué merece la pena ver aquí?
      english: What’s worth seeing here?
      responses:
        - target: Empiece por el casco antiguo.
          meaning: Start with the old town.
        - target: ¿Qué le interesa más?
          meaning: What interests you most?
          answers:
            - target: La historia y el arte.
              english: History and art.
            - target: La naturaleza.
              english: Nature.
            - target: La comida.
              english: Food.
    ask-city-pass:
      intent: ask_city_pass
      target: ¿Hay una tarjeta turística de la ciudad?
      english: Is there a city pass?
      responses:
        - target: Sí, veinticinco euros, con museos y transporte.
          meaning: Yes, twenty-five euros, with museums and transport.
        - target: No, cada entrada va por separado.
          meaning: No, each ticket is separate.
    ask-free-sights:
      intent: ask_free_sights
      target: ¿Qué se puede ver gratis?
      english: What can I see for free?
      responses:
        - target: Se lo marco en el plano.
          meaning: I’ll mark it on the map.
        - target: Varios museos, a última hora.
          meaning: Several museums, at the end of the day.
    ask-accessible-sights:
      intent: ask_accessible_sights
      target: ¿Qué monumentos son accesibles en silla de ruedas?
      english: Which sights are wheelchair accessible?
      responses:
        - target: Vienen señalados en este folleto.
          meaning: They’re marked in this leaflet.
        - target: Pocos; el casco antiguo tiene muchas cuestas.
          meaning: Few; the old town is very hilly.
  Tours:
    ask-walking-tour:
      intent: ask_walking_tour
      target: ¿Hay alguna visita guiada a pie en inglés?
      english: Is there a walking tour in English?
      responses:
        - target: Sí, sale a las once.
          meaning: Yes, it leaves at eleven.
        - target: Solo los fines de semana.
          meaning: Only at weekends.
    book-tour:
      intent: book_tour
      target: Quería reservar esta visita para {people}.
      english: I’d like to book this tour for {people}.
      slots: {people: person_count}
      responses:
        - target: ¿Para qué día?
          meaning: For which day?
          answers:
            - target: '{date}.'
              english: '{date}.'
              slots: {date: for_day=tomorrow}
            - target: El primero que haya.
              english: The first available.
        - target: Son quince euros por persona.
          meaning: It’s fifteen euros per person.
    morning-or-afternoon:
      speakerRole: staff
      target: ¿Prefiere por la mañana o por la tarde?
      english: Do you prefer the morning or the afternoon?
      responses:
        - target: Por la mañana.
          meaning: The morning.
        - target: Cuando haga menos calor.
          meaning: Whenever it’s less hot.
    ask-meeting-point:
      intent: ask_meeting_point
      target: ¿De dónde sale la visita?
      english: Where does the tour start?
      responses:
        - target: De la puerta de esta oficina.
          meaning: From the door of this office.
        - target: De la plaza; el guía lleva un paraguas.
          meaning: From the square; the guide carries an umbrella.
    ask-day-trip:
      intent: ask_day_trip
      target: ¿Me recomienda una excursión de un día?
      english: Can you suggest a day trip?
      responses:
        - target: ¿Tiene coche?
          meaning: Do you have a car?
          answers:
            - target: Sí.
              english: Yes.
            - target: No, voy en transporte público.
              english: No, I’m using public transport.
        - target: Este pueblo es precioso y hay autobús.
          meaning: This village is lovely and there’s a bus.
    ask-bike-hire:
      intent: ask_bike_hire
      target: ¿Dónde puedo alquilar una bici?
      english: Where can I hire a bike?
      responses:
        - target: Hay una tienda a dos calles.
          meaning: There’s a shop two streets away.
        - target: Las públicas van con una aplicación.
          meaning: The public ones work with an app.
  What’s on:
    ask-events:
      intent: ask_events
      target: ¿Qué actividades hay esta noche?
      english: What’s on tonight?
      responses:
        - target: Hay un concierto en la plaza.
          meaning: There’s a concert in the square.
        - target: Hoy nada especial; tome la agenda.
          meaning: Nothing special today; here’s the programme.
    ask-local-fiesta:
      target: ¿Hay fiestas o algún festivo estos días?
      english: Are there any fiestas or holidays in the next few days?
      responses:
        - target: Sí, el jueves cierra casi todo.
          meaning: Yes, almost everything closes on Thursday.
        - target: No, esta semana es normal.
          meaning: No, this is a normal week.
    ask-flamenco-show:
      target: ¿Dónde se puede ver buen flamenco?
      english: Where can I see good flamenco?
      responses:
        - target: En este tablao; conviene reservar.
          meaning: At this flamenco venue; it’s best to book.
        - target: Por aquí no hay mucha tradición.
          meaning: It’s not much of a tradition round here.
    ask-market-day:
      intent: ask_market_day
      target: ¿Qué día hay mercadillo?
      english: Which day is the market?
      responses:
        - target: Los martes por la mañana.
          meaning: Tuesday mornings.
        - target: Los domingos, hasta las dos.
          meaning: Sundays, until two.
    ask-child-activities:
      intent: ask_child_activities
      target: ¿Qué hay para niños?
      english: What is there for children?
      responses:
        - target: El tren turístico les encanta.
          meaning: They love the tourist train.
        - target: Hay un parque grande con columpios.
          meaning: There’s a big park with swings.
    ask-rainy-day:
      intent: ask_rainy_day
      target: ¿Qué podemos hacer si llueve?
      english: What can we do if it rains?
      responses:
        - target: Ir al museo o al mercado.
          meaning: Go to the museum or the market.
        - target: 'Aquí, poca cosa: ir de tapas.'
          meaning: 'Not much here: go for tapas.'
  Advice:
    ask-find-accommodation:
      intent: ask_find_accommodation
      target: ¿Me ayuda a encontrar alojamiento?
      english: Can you help me find a room?
      responses:
        - target: Le doy una lista, pero no hacemos reservas.
          meaning: I’ll give you a list, but we don’t make bookings.
        - target: ¿Para cuántas noches?
          meaning: For how many nights?
          answers:
            - target: Solo esta noche.
              english: Just tonight.
            - target: '{nights}.'
              english: '{nights}.'
              slots: {nights: night_count}
    ask-local-restaurant:
      intent: ask_local_restaurant
      target: ¿Adónde va a comer la gente de aquí?
      english: Where do locals go to eat?
      responses:
        - target: Por estas calles, lejos de la plaza.
          meaning: Around these streets, away from the square.
        - target: A los bares del mercado.
          meaning: To the bars in the market.
    ask-weather-forecast:
      intent: ask_weather_forecast
      target: ¿Qué tiempo va a hacer?
      english: What’s the weather forecast?
      responses:
        - target: Mucho calor; evite las horas centrales.
          meaning: Very hot; avoid the middle of the day.
        - target: Dan lluvia para mañana.
          meaning: Rain is forecast for tomorrow.
    ask-area-safety:
      intent: ask_area_safety
      target: ¿Esta zona es segura de noche?
      english: Is this area safe at night?
      responses:
        - target: Es tranquila, pero ojo con los carteristas.
          meaning: It’s quiet, but watch out for pickpockets.
        - target: De madrugada, mejor vuelva en taxi.
          meaning: In the small hours, better take a taxi back.
