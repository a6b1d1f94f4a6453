note: >-
  Look for “informazioni turistiche” or a sign with an i. Staff usually speak some English and know about closures, festivals and tours. Ask
  which sights need booking, as the best known sell out days ahead.
sections:
  What to see:
    how-long-in-town:
      speakerRole: staff
      target: Quanto vi fermate in città?
      english: How long are you in town?
      responses:
        - target: Per {duration}.
          meaning: For {duration}.
          slots: {duration: duration}
        - target: Solo oggi.
          meaning: Just today.
    what-interests-you:
      speakerRole: staff
      target: Che cosa vi interessa?
      english: What are you interested in?
      responses:
        - target: Arte e storia.
          meaning: Art and history.
        - target: Natura e passeggiate.
          meaning: Nature and walks.
        - target: La buona cucina.
          meaning: Good food.
    ask-town-map:
      intent: ask_town_map
      target: Avete una cartina della città?
      english: Do you have a map of the town?
      responses:
        - target: Eccola, noi siamo qui.
          meaning: Here it is. We’re here.
        - target: Solo da scaricare, con questo codice.
          meaning: Only to download, with this code.
    ask-sights:
      intent: ask_sights
      target: Che cosa vale la pena vedere qui?
      english: What’s worth seeing here?
      responses:
        - target: Cominci dal centro storico.
          meaning: Start with the old town.
        - target: Le segno tutto sulla cartina.
          meaning: I’ll mark everything on the map.
    ask-events:
      intent: ask_events
      target: Che cosa c’è in programma stasera?
      english: What’s on tonight?
      responses:
        - target: Un concerto in piazza.
          meaning: A concert in the square.
        - target: Stasera niente, ma domani c’è una sagra.
          meaning: Nothing tonight, but there’s a food festival tomorrow.
    ask-child-activities:
      intent: ask_child_activities
      target: Che cosa c’è per i bambini?
      english: What is there for children?
      responses:
        - target: Quanti anni hanno?
          meaning: How old are they?
          answers:
            - target: Il più piccolo ha {age}.
              english: The youngest is {age}.
              slots: {age: child_age=5}
            - target: Sono adolescenti.
              english: They’re teenagers.
        - target: C’è un bel parco con i giochi.
          meaning: There’s a nice park with a playground.
    ask-rainy-day:
      intent: ask_rainy_day
      target: Che cosa possiamo fare se piove?
      english: What can we do if it rains?
      responses:
        - target: I musei sono tutti aperti.
          meaning: The museums are all open.
        - target: Potreste fare un corso di cucina.
          meaning: You could take a cookery class.
    ask-free-sights:
      intent: ask_free_sights
      target: Che cosa si può vedere gratis?
      english: What can I see for free?
      responses:
        - target: Quasi tutte le chiese e i giardini.
          meaning: Almost all the churches and gardens.
        - target: Oggi anche il museo civico.
          meaning: The town museum too, today.
    ask-accessible-sights:
      intent: ask_accessible_sights
      target: Quali luoghi sono accessibili in sedia a rotelle?
      english: Which sights are wheelchair accessible?
      responses:
        - target: Le do l’elenco.
          meaning: I’ll give you the list.
        - target: I musei sì, ma in centro ci sono i ciottoli.
          meaning: The museums are, but the centre is cobbled.
    ask-day-trip:
      intent: ask_day_trip
      target: Mi consiglia una gita in giornata?
      english: Can you suggest a day trip?
      responses:
        - target: Ha la macchina?
          meaning: Do you have a car?
          answers:
            - target: Sì.
              english: Yes.
            - target: No, mi muovo con i mezzi.
              english: No, I’m using public transport.
        - target: C’è un borgo bellissimo a mezz’ora da qui.
          meaning: There’s a beautiful village half an hour away.
  Tours and passes:
    ask-walking-tour:
      intent: ask_walking_tour
      target: C’è una visita guidata a piedi in inglese?
      english: Is there a walking tour in English?
      responses:
        - target: Sì, ogni mattina alle dieci.
          meaning: Yes, every morning at ten.
        - target: Solo su prenotazione.
          meaning: Only if you book.
    book-tour:
      intent: book_tour
      target: Vorrei prenotare questa visita per {people}.
      english: I’d like to book this tour for {people}.
      slots: {people: person_count}
      responses:
        - target: Per che giorno?
          meaning: For which day?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day=tomorrow}
            - target: Il primo disponibile.
              english: The first available.
        - target: Mi dispiace, è al completo.
          meaning: I’m sorry, it’s full.
    which-tour-language:
      speakerRole: staff
      target: In che lingua?
      english: In which language?
      responses:
        - target: In inglese, per favore.
          meaning: In English, please.
        - target: Va bene anche in italiano.
          meaning: Italian is fine too.
    ask-meeting-point:
      intent: ask_meeting_point
      target: Da dove parte la visita?
      english: Where does the tour start?
      responses:
        - target: Da qui davanti.
          meaning: From just outside.
        - target: Dalla fontana in piazza.
          meaning: From the fountain in the square.
    ask-city-pass:
      intent: ask_city_pass
      target: C’è una carta turistica della città?
      english: Is there a city pass?
      responses:
        - target: Sì, comprende musei e mezzi pubblici.
          meaning: Yes, it covers museums and public transport.
        - target: No, ma c’è un biglietto cumulativo.
          meaning: No, but there’s a combined ticket.
    need-book-ahead:
      target: Bisogna prenotare in anticipo?
      english: Do I need to book ahead?
      responses:
        - target: Sì, i posti finiscono presto.
          meaning: Yes, places go quickly.
        - target: No, basta presentarsi.
          meaning: No, just turn up.
  Practical:
    ask-find-accommodation:
      intent: ask_find_accommodation
      target: Mi aiuta a trovare una camera?
      english: Can you help me find a room?
      responses:
        - target: Per quante notti?
          meaning: For how many nights?
          answers:
            - target: Per {nights}.
              english: For {nights}.
              slots: {nights: night_count}
            - target: Solo per stanotte.
              english: Just for tonight.
        - target: Non prenotiamo, ma ecco l’elenco.
          meaning: We don’t make bookings, but here’s the list.
    ask-local-restaurant:
      intent: ask_local_restaurant
      target: Dove va a mangiare la gente del posto?
      english: Where do locals go to eat?
      responses:
        - target: Nelle vie dietro il mercato.
          meaning: In the streets behind the market.
        - target: Le segno un paio di trattorie.
          meaning: I’ll mark a couple of trattorias.
    ask-bike-hire:
      intent: ask_bike_hire
      target: Dove posso noleggiare una bici?
      english: Where can I hire a bike?
      responses:
        - target: Davanti alla stazione.
          meaning: In front of the station.
        - target: Ci sono quelle pubbliche, con l’app.
          meaning: There are public ones, with the app.
    ask-market-day:
      intent: ask_market_day
      target: Che giorno c’è il mercato?
      english: Which day is the market?
      responses:
        - target: Il sabato mattina.
          meaning: On Saturday mornings.
        - target: Tutti i giorni tranne la domenica.
          meaning: Every day except Sunday.
    ask-weather-forecast:
      intent: ask_weather_forecast
      target: Come sono le previsioni del tempo?
      english: What’s the weather forecast?
      responses:
        - target: Sole e molto caldo.
          meaning: Sunny and very hot.
        - target: Danno pioggia nel pomeriggio.
          meaning: Rain is forecast for the afternoon.
    ask-area-safety:
      intent: ask_area_safety
      target: Questa zona è sicura di notte?
      english: Is this area safe at night?
      responses:
        - target: Sì, ma attenzione ai borseggiatori.
          meaning: Yes, but watch out for pickpockets.
        - target: A tarda ora è meglio un taxi.
          meaning: Late at night a taxi is better.
