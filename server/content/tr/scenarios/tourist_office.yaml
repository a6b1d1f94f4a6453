note: >-
  Look for “Turizm Danışma”, and open with “Merhaba, kolay gelsin”. Offices give maps and advice, while tours are sold by licensed travel
  agencies. Museum passes cover many state sites but not all palaces or municipal and private museums, so ask what is included.
sections:
  Getting started:
    how-many-days-here:
      speakerRole: staff
      target: Burada kaç gününüz var?
      english: How many days do you have here?
      responses:
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration=two_days}
        - target: Sadece birkaç saat.
          meaning: Only a few hours.
    what-interests-you:
      speakerRole: staff
      target: Daha çok neyle ilgileniyorsunuz?
      english: What are you most interested in?
      responses:
        - target: Tarihî yerlerle.
          meaning: Historic places.
        - target: Doğayla.
          meaning: Nature.
        - target: Yöresel yemeklerle.
          meaning: Local food.
    which-country:
      speakerRole: staff
      target: Hangi ülkeden geliyorsunuz?
      english: Which country are you from?
      responses:
        - target: '{country} geliyorum.'
          meaning: I’m {country}.
          slots: {country: from_country}
        - target: Türkiye’de yaşıyorum.
          meaning: I live in Turkey.
    ask-town-map:
      intent: ask_town_map
      target: Şehir haritanız var mı?
      english: Do you have a map of the town?
      responses:
        - target: Buyurun, ücretsiz.
          meaning: Here you are; it’s free.
        - target: Kalmadı, şu kodu okutun.
          meaning: We’ve run out; scan that code.
    ask-sights:
      intent: ask_sights
      target: Burada nereler görülmeye değer?
      english: What’s worth seeing here?
      responses:
        - target: Eski çarşıdan başlayın.
          meaning: Start with the old bazaar.
        - target: Haritada işaretleyeyim.
          meaning: I’ll mark them on the map.
    ask-events:
      intent: ask_events
      target: Bu akşam hangi etkinlikler var?
      english: What’s on tonight?
      responses:
        - target: Meydanda konser var.
          meaning: There’s a concert on the square.
        - target: Bu akşam bir şey yok.
          meaning: There’s nothing on tonight.
    ask-free-sights:
      intent: ask_free_sights
      target: Nereleri ücretsiz gezebilirim?
      english: What can I see for free?
      responses:
        - target: Camileri, çarşıyı ve parkları.
          meaning: The mosques, the bazaar and the parks.
        - target: Listede işaretleyeyim.
          meaning: I’ll mark them on the list.
    ask-accessible-sights:
      intent: ask_accessible_sights
      target: Nereler tekerlekli sandalyeye uygun?
      english: Which sights are wheelchair accessible?
      responses:
        - target: Yeni müzede rampa ve asansör var.
          meaning: The new museum has ramps and a lift.
        - target: Eski sokaklar taşlı ve dik.
          meaning: The old streets are cobbled and steep.
    ask-child-activities:
      intent: ask_child_activities
      target: Çocuklar için neler var?
      english: What is there for children?
      responses:
        - target: Kaç yaşında?
          meaning: What age?
          answers:
            - target: '{age} yaşında.'
              english: Aged {age}.
              slots: {age: child_age}
            - target: Farklı yaşlarda.
              english: Various ages.
        - target: Büyük parkta oyun alanı var.
          meaning: There’s a playground in the big park.
    ask-rainy-day:
      intent: ask_rainy_day
      target: Yağmur yağarsa ne yapabiliriz?
      english: What can we do if it rains?
      responses:
        - target: Müzeyi gezebilirsiniz.
          meaning: You could visit the museum.
        - target: Hamama gitmenin tam zamanı.
          meaning: It’s just the time for a Turkish bath.
  Tours and passes:
    ask-walking-tour:
      intent: ask_walking_tour
      target: İngilizce yürüyüş turu var mı?
      english: Is there a walking tour in English?
      responses:
        - target: Her sabah saat onda.
          meaning: Every morning at ten.
        - target: Yok ama özel rehber tutabilirsiniz.
          meaning: No, but you can hire a private guide.
    book-tour:
      intent: book_tour
      target: Bu tura {people} için yer ayırtmak istiyorum.
      english: I’d like to book this tour for {people}.
      slots: {people: people_count}
      responses:
        - target: Hangi gün?
          meaning: Which day?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: day}
            - target: Fark etmez.
              english: It doesn’t matter.
        - target: Biz satmıyoruz, acenteye gidin.
          meaning: We don’t sell it; go to a travel agency.
    pick-up-from-hotel:
      speakerRole: staff
      target: Sizi otelden alalım mı?
      english: Shall we collect you from your hotel?
      responses:
        - target: 'Evet, adres şu: {address}.'
          meaning: Yes, the address is {address}.
          slots: {address: address}
        - target: Hayır, kendimiz geliriz.
          meaning: No, we’ll make our own way.
    ask-meeting-point:
      intent: ask_meeting_point
      target: Tur nereden başlıyor?
      english: Where does the tour start?
      responses:
        - target: Bu ofisin önünden.
          meaning: From outside this office.
        - target: Servis sizi otelden alacak.
          meaning: A minibus will collect you from your hotel.
    tour-shopping-stops:
      target: Turda alışveriş molası var mı?
      english: Does the tour make shopping stops?
      responses:
        - target: Bir halı atölyesine uğruyoruz.
          meaning: We call at a carpet workshop.
        - target: Hayır, sadece gezi.
          meaning: No, only sightseeing.
    ask-city-pass:
      intent: ask_city_pass
      target: Turistler için şehir kartı var mı?
      english: Is there a city pass for visitors?
      responses:
        - target: Müze kartı var ama her yerde geçmiyor.
          meaning: There’s a museum pass, but it isn’t valid everywhere.
        - target: Yok, biletler ayrı ayrı alınıyor.
          meaning: No, tickets are bought separately.
    ask-day-trip:
      intent: ask_day_trip
      target: Günübirlik nereye gitmemi önerirsiniz?
      english: Where do you suggest for a day trip?
      responses:
        - target: Arabanız var mı?
          meaning: Do you have a car?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, otobüsle gideceğim.
              english: No, I’ll go by bus.
        - target: Yakında güzel bir antik kent var.
          meaning: There’s a lovely ancient city nearby.
  Practical:
    ask-find-accommodation:
      intent: ask_find_accommodation
      target: Oda bulmama yardım eder misiniz?
      english: Can you help me find a room?
      responses:
        - target: Otel mi, pansiyon mu?
          meaning: A hotel or a guest house?
          answers:
            - target: Otel.
              english: A hotel.
            - target: Pansiyon.
              english: A guest house.
        - target: Rezervasyon yapmıyoruz ama liste verebilirim.
          meaning: We don’t make bookings, but I can give you a list.
    ask-local-restaurant:
      intent: ask_local_restaurant
      target: Buralılar nerede yemek yiyor?
      english: Where do locals go to eat?
      responses:
        - target: Çarşıdaki esnaf lokantalarında.
          meaning: At the tradesmen’s restaurants in the bazaar.
        - target: Benim gittiğim yeri yazayım.
          meaning: I’ll write down where I go.
    ask-bike-hire:
      intent: ask_bike_hire
      target: Nerede bisiklet kiralayabilirim?
      english: Where can I hire a bike?
      responses:
        - target: Parkın girişinde.
          meaning: At the entrance to the park.
        - target: Burada kiralayan yok.
          meaning: Nobody hires them out here.
    ask-market-day:
      intent: ask_market_day
      target: Pazar hangi gün kuruluyor?
      english: Which day is the market?
      responses:
        - target: Salı günleri.
          meaning: On Tuesdays.
        - target: Her gün başka bir mahallede.
          meaning: In a different neighbourhood each day.
    ask-weather-forecast:
      intent: ask_weather_forecast
      target: Hava nasıl olacak?
      english: What’s the weather forecast?
      responses:
        - target: Güneşli ve çok sıcak.
          meaning: Sunny and very hot.
        - target: Öğleden sonra yağmur bekleniyor.
          meaning: Rain is expected in the afternoon.
    ask-area-safety:
      intent: ask_area_safety
      target: Bu semt geceleri güvenli mi?
      english: Is this area safe at night?
      responses:
        - target: Genelde sakin, ana caddelerden yürüyün.
          meaning: It’s usually quiet; keep to the main streets.
        - target: Geç saatte taksiye binin.
          meaning: Take a taxi late at night.
