note: >-
  Look for “Posto de Turismo”. Staff usually have a free map and know the local bus times, and they may ask where you are from for their
  records. Small offices can close at lunchtime, and many museums shut on Mondays.
sections:
  What to see:
    where-visiting-from:
      speakerRole: staff
      target: De que país nos visita?
      english: Which country are you visiting from?
      responses:
        - target: '{country}.'
          meaning: '{country}.'
          slots: {country: from_country}
        - target: Vivo em Portugal.
          meaning: I live in Portugal.
    how-long-in-town:
      speakerRole: staff
      target: Quanto tempo fica por cá?
      english: How long are you here for?
      responses:
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration}
        - target: Só umas horas.
          meaning: Just a few hours.
    ask-town-map:
      intent: ask_town_map
      target: Tem um mapa da cidade?
      english: Do you have a map of the town?
      responses:
        - target: Aqui tem, é gratuito.
          meaning: Here you are; it’s free.
        - target: Só em versão digital.
          meaning: Only a digital one.
    ask-sights:
      intent: ask_sights
      target: O que vale a pena ver aqui?
      english: What’s worth seeing here?
      responses:
        - target: Comece pelo centro histórico.
          meaning: Start with the old town.
        - target: Prefere monumentos ou natureza?
          meaning: Do you prefer monuments or nature?
          answers:
            - target: Monumentos.
              english: Monuments.
            - target: Natureza.
              english: Nature.
    ask-events:
      intent: ask_events
      target: O que há para fazer esta noite?
      english: What’s on tonight?
      responses:
        - target: Há um concerto na praça.
          meaning: There’s a concert in the square.
        - target: Hoje nada, veja a agenda.
          meaning: Nothing tonight; see the listings.
    local-festival:
      target: Há alguma festa ou romaria esta semana?
      english: Is there a festival or saint’s day fair this week?
      responses:
        - target: No sábado, com procissão e fogo de artifício.
          meaning: On Saturday, with a procession and fireworks.
        - target: As festas são só no verão.
          meaning: The festivals are only in summer.
    ask-child-activities:
      intent: ask_child_activities
      target: O que há para crianças?
      english: What is there for children?
      responses:
        - target: Há um parque infantil e um comboio turístico.
          meaning: There’s a playground and a tourist train.
        - target: Gostam de animais?
          meaning: Do they like animals?
          answers:
            - target: Adoram.
              english: They love them.
            - target: Preferem a praia.
              english: They prefer the beach.
    ask-rainy-day:
      intent: ask_rainy_day
      target: O que podemos fazer se chover?
      english: What can we do if it rains?
      responses:
        - target: Visitem o museu e o mercado.
          meaning: Visit the museum and the market.
        - target: Uma prova de vinhos, por exemplo.
          meaning: A wine tasting, for example.
    ask-free-sights:
      intent: ask_free_sights
      target: O que se pode ver sem pagar?
      english: What can I see for free?
      responses:
        - target: Os miradouros e os jardins.
          meaning: The viewpoints and gardens.
        - target: A maior parte das igrejas.
          meaning: Most of the churches.
    ask-accessible-sights:
      intent: ask_accessible_sights
      target: Que locais são acessíveis em cadeira de rodas?
      english: Which sights are wheelchair accessible?
      responses:
        - target: Vou assinalar no mapa.
          meaning: I’ll mark them on the map.
        - target: O museu é, mas a calçada é difícil.
          meaning: The museum is, but the cobbles are hard going.
  Tours and passes:
    morning-or-afternoon:
      speakerRole: staff
      target: Prefere de manhã ou à tarde?
      english: Do you prefer morning or afternoon?
      responses:
        - target: De manhã.
          meaning: Morning.
        - target: À tarde.
          meaning: Afternoon.
    ask-walking-tour:
      intent: ask_walking_tour
      target: Há uma visita guiada a pé, em inglês?
      english: Is there a walking tour in English?
      responses:
        - target: Todos os dias, às dez.
          meaning: Every day at ten.
        - target: Só com marcação.
          meaning: Only by booking.
    book-tour:
      intent: book_tour
      target: Queria reservar este passeio para {people}.
      english: I’d like to book this tour for {people}.
      slots: {people: person_count}
      responses:
        - target: Para que dia?
          meaning: For which day?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day}
            - target: Quando houver vaga.
              english: Whenever there’s space.
        - target: Esse está esgotado.
          meaning: That one is sold out.
    ask-meeting-point:
      intent: ask_meeting_point
      target: De onde parte a visita?
      english: Where does the tour start?
      responses:
        - target: Daqui mesmo, à porta.
          meaning: Right here, at the door.
        - target: Junto à estátua, na praça.
          meaning: By the statue in the square.
    ask-city-pass:
      intent: ask_city_pass
      target: Há um cartão turístico da cidade?
      english: Is there a city pass?
      responses:
        - target: Há, inclui museus e transportes.
          meaning: Yes, it includes museums and transport.
        - target: Não, mas há um bilhete conjunto.
          meaning: No, but there’s a combined ticket.
    ask-day-trip:
      intent: ask_day_trip
      target: Sugere algum passeio de um dia?
      english: Can you suggest a day trip?
      responses:
        - target: Tem carro?
          meaning: Do you have a car?
          answers:
            - target: Tenho.
              english: I do.
            - target: Não tenho, vou de transportes públicos.
              english: I don’t; I’m using public transport.
        - target: Este folheto tem várias ideias.
          meaning: This leaflet has several ideas.
  Practical:
    ask-find-accommodation:
      intent: ask_find_accommodation
      target: Pode ajudar-me a encontrar um quarto?
      english: Can you help me find a room?
      responses:
        - target: Dou-lhe a lista de alojamentos.
          meaning: I’ll give you the accommodation list.
        - target: Para quantas noites?
          meaning: For how many nights?
          answers:
            - target: Para {nights}.
              english: For {nights}.
              slots: {nights: night_count}
            - target: Só para hoje.
              english: Just for tonight.
    ask-local-restaurant:
      intent: ask_local_restaurant
      target: Onde é que as pessoas de cá vão comer?
      english: Where do locals go to eat?
      responses:
        - target: Nas tascas atrás do mercado.
          meaning: In the taverns behind the market.
        - target: Procure onde houver prato do dia.
          meaning: Look for somewhere with a dish of the day.
    ask-bike-hire:
      intent: ask_bike_hire
      target: Onde posso alugar uma bicicleta?
      english: Where can I hire a bike?
      responses:
        - target: Junto à estação.
          meaning: By the station.
        - target: Nesta loja. Também têm bicicletas elétricas.
          meaning: At this shop; they have electric ones too.
    ask-market-day:
      intent: ask_market_day
      target: Em que dia é a feira?
      english: Which day is the market?
      responses:
        - target: À quarta de manhã.
          meaning: On Wednesday mornings.
        - target: No primeiro domingo do mês.
          meaning: On the first Sunday of the month.
    ask-weather-forecast:
      intent: ask_weather_forecast
      target: Qual é a previsão do tempo?
      english: What’s the weather forecast?
      responses:
        - target: Sol, mas com vento à tarde.
          meaning: Sunny, but windy in the afternoon.
        - target: Dão chuva para amanhã.
          meaning: Rain is forecast for tomorrow.
    ask-area-safety:
      intent: ask_area_safety
      target: Esta zona é segura à noite?
      english: Is this area safe at night?
      responses:
        - target: É tranquila, mas atenção aos carteiristas.
          meaning: It’s quiet, but watch out for pickpockets.
        - target: De madrugada, é melhor ir de táxi.
          meaning: In the small hours, better take a taxi.
