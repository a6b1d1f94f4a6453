note: >-
  Look for a green “i” and the word “Infocentrum”, usually on the main square or in the town hall. Staff often speak English and hand out
  free maps. Check opening days before an outing, as many castles close on Mondays and through the winter.
sections:
  What to see:
    what-interests-you:
      speakerRole: staff
      target: Co vás zajímá?
      english: What are you interested in?
      responses:
        - target: Hlavně památky.
          meaning: Mainly historic sights.
        - target: Příroda a výlety.
          meaning: Nature and outings.
        - target: Jídlo a pivo.
          meaning: Food and beer.
    how-long-here:
      speakerRole: staff
      target: Na jak dlouho jste přijeli?
      english: How long have you come for?
      responses:
        - target: '{period}.'
          meaning: '{period}.'
          slots: {period: for_period=three_days}
        - target: Jen na pár hodin.
          meaning: Just for a few hours.
    ask-town-map:
      intent: ask_town_map
      target: Máte mapu města?
      english: Do you have a map of the town?
      responses:
        - target: Ano, tahle je zdarma.
          meaning: Yes, this one is free.
        - target: Anglické došly, mám jen českou.
          meaning: The English ones have run out. I only have Czech.
    ask-sights:
      intent: ask_sights
      target: Co tu stojí za vidění?
      english: What’s worth seeing here?
      responses:
        - target: Zakroužkuji vám to na mapě.
          meaning: I’ll circle it on the map for you.
        - target: Začněte na náměstí a vylezte na věž.
          meaning: Start on the square and climb the tower.
    ask-events:
      intent: ask_events
      target: Co se tu dnes večer koná?
      english: What’s on tonight?
      responses:
        - target: V kostele je koncert.
          meaning: There’s a concert in the church.
        - target: Dnes nic, tady je program na celý týden.
          meaning: Nothing today. Here’s the week’s programme.
    ask-child-activities:
      intent: ask_child_activities
      target: Co tu máte pro děti?
      english: What is there for children?
      responses:
        - target: Loutkové divadlo a koupaliště.
          meaning: A puppet theatre and an open-air pool.
        - target: Máme pro ně hledací hru po městě.
          meaning: We have a treasure hunt round town for them.
    ask-rainy-day:
      intent: ask_rainy_day
      target: Co se tu dá dělat, když prší?
      english: What can we do if it rains?
      responses:
        - target: Jděte do muzea nebo do podzemí.
          meaning: Go to the museum or the underground passages.
        - target: Máme tu krytý bazén.
          meaning: We have an indoor pool.
    ask-free-sights:
      intent: ask_free_sights
      target: Co můžu vidět zdarma?
      english: What can I see for free?
      responses:
        - target: Zahrady a většinu kostelů.
          meaning: The gardens and most churches.
        - target: Na nádvoří se vstupné neplatí.
          meaning: There’s no charge for the courtyards.
    ask-accessible-sights:
      intent: ask_accessible_sights
      target: Které památky jsou přístupné na vozíku?
      english: Which sights are wheelchair accessible?
      responses:
        - target: Tady je mapa bezbariérových tras.
          meaning: Here’s a map of step-free routes.
        - target: Muzeum ano, ale v centru je hrbolatá dlažba.
          meaning: The museum is, but the centre has bumpy cobbles.
    ask-market-day:
      intent: ask_market_day
      target: Který den bývá trh?
      english: Which day is the market?
      responses:
        - target: V sobotu dopoledne.
          meaning: Saturday morning.
        - target: V zimě se nekoná.
          meaning: It isn’t held in winter.
  Tours and passes:
    which-language:
      speakerRole: staff
      target: V jakém jazyce chcete prohlídku?
      english: Which language would you like the tour in?
      responses:
        - target: V angličtině.
          meaning: In English.
        - target: Stačí česky s anglickým textem.
          meaning: Czech with an English text will do.
    ask-walking-tour:
      intent: ask_walking_tour
      target: Pořádáte pěší prohlídku města v angličtině?
      english: Is there a walking tour in English?
      responses:
        - target: Ano, každý den v deset.
          meaning: Yes, every day at ten.
        - target: Jen na objednávku.
          meaning: Only by arrangement.
    book-tour:
      intent: book_tour
      target: Chci si rezervovat tuhle prohlídku {people}.
      english: I’d like to book this tour {people}.
      slots: {people: for_people}
      responses:
        - target: Na který den?
          meaning: For which day?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day=tomorrow}
            - target: Na nejbližší volný termín.
              english: For the next available date.
        - target: Ta už je plná.
          meaning: That one is full.
    ask-meeting-point:
      intent: ask_meeting_point
      target: Kde prohlídka začíná?
      english: Where does the tour start?
      responses:
        - target: Tady před infocentrem.
          meaning: Here, outside the tourist office.
        - target: U kašny na náměstí.
          meaning: By the fountain on the square.
    ask-city-pass:
      intent: ask_city_pass
      target: Máte turistickou kartu na památky?
      english: Is there a city pass for the sights?
      responses:
        - target: Ano, platí i na městskou dopravu.
          meaning: Yes, it covers public transport too.
        - target: Ne, vstupenky se kupují zvlášť.
          meaning: No, tickets are bought separately.
    ask-day-trip:
      intent: ask_day_trip
      target: Doporučíte mi jednodenní výlet?
      english: Can you suggest a day trip?
      responses:
        - target: Máte auto?
          meaning: Do you have a car?
          answers:
            - target: Ano.
              english: Yes.
            - target: Ne, pojedu vlakem nebo autobusem.
              english: No, I’ll go by train or bus.
        - target: Půl hodiny vlakem odsud je krásný hrad.
          meaning: There’s a lovely castle half an hour away by train.
    castle-open-season:
      target: Je zámek v tomhle ročním období otevřený?
      english: Is the chateau open at this time of year?
      responses:
        - target: Ano, denně kromě pondělí.
          meaning: Yes, daily except Mondays.
        - target: Jen o víkendech.
          meaning: Only at weekends.
  Practical help:
    ask-find-accommodation:
      intent: ask_find_accommodation
      target: Pomůžete mi najít ubytování?
      english: Can you help me find a room?
      responses:
        - target: Na kolik nocí?
          meaning: For how many nights?
          answers:
            - target: '{nights}.'
              english: '{nights}.'
              slots: {nights: for_nights=2}
            - target: Jen na dnešek.
              english: Just for tonight.
        - target: Tady je seznam penzionů.
          meaning: Here’s a list of guesthouses.
    ask-local-restaurant:
      intent: ask_local_restaurant
      target: Kam chodí jíst místní?
      english: Where do locals go to eat?
      responses:
        - target: Do hospody za kostelem.
          meaning: To the pub behind the church.
        - target: Kamkoli dál od náměstí.
          meaning: Anywhere further from the square.
    ask-bike-hire:
      intent: ask_bike_hire
      target: Kde si můžu půjčit kolo?
      english: Where can I hire a bike?
      responses:
        - target: Půjčovna je u nádraží.
          meaning: There’s a hire shop by the station.
        - target: Sdílená kola si odemknete aplikací.
          meaning: You unlock the shared bikes with an app.
    ask-weather-forecast:
      intent: ask_weather_forecast
      target: Jaká je předpověď počasí?
      english: What’s the weather forecast?
      responses:
        - target: Má být slunečno.
          meaning: It’s meant to be sunny.
        - target: Na odpoledne hlásí bouřky.
          meaning: Storms are forecast for the afternoon.
    ask-area-safety:
      intent: ask_area_safety
      target: Je tahle čtvrť v noci bezpečná?
      english: Is this area safe at night?
      responses:
        - target: Ano, jen pozor na kapsáře.
          meaning: Yes, just watch out for pickpockets.
        - target: Parku u nádraží se radši vyhněte.
          meaning: Better avoid the park by the station.
