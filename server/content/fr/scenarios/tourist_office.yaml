note: >-
  Look for “Office de tourisme”, and open with “Bonjour”. Staff usually speak English, and may ask where you come from for their statistics.
  Small offices close for lunch and out of season.
sections:
  Getting started:
    where-from:
      speakerRole: staff
      target: Vous venez de quel pays ? C’est pour nos statistiques.
      pronunciation: voo vuh-nay duh kehl pay-ee, seh poor noh stah-tees-teek
      english: Which country are you from? It’s for our statistics.
      responses:
        - target: '{country}.'
          pronunciation: '{country}'
          meaning: '{country}.'
          slots: {country: from_country}
        - target: J’habite ici.
          pronunciation: zhah-beet ee-see
          meaning: I live here.
    how-long-here:
      speakerRole: staff
      target: Vous êtes là pour combien de temps ?
      pronunciation: voo zeht lah poor kohn-byan duh tahn
      english: How long are you here for?
      responses:
        - target: Pour {duration}.
          pronunciation: poor {duration}
          meaning: For {duration}.
          slots: {duration: duration}
        - target: Juste pour aujourd’hui.
          pronunciation: zhewst poor oh-zhoor-dwee
          meaning: Just for today.
    ask-town-map:
      intent: ask_town_map
      target: Vous avez un plan de la ville ?
      pronunciation: voo zah-vay an plahn duh lah veel
      english: Do you have a map of the town?
      responses:
        - target: Tenez, nous sommes ici.
          pronunciation: tuh-nay, noo som ee-see
          meaning: Here you go. This is where we are.
        - target: Il ne m’en reste qu’en français.
          pronunciation: eel nuh mahn rehst kahn frahn-seh
          meaning: I only have French ones left.
    ask-sights:
      intent: ask_sights
      target: Qu’est-ce qu’il y a à voir ici ?
      pronunciation: kehs keel yah ah vwahr ee-see
      english: What’s worth seeing here?
      responses:
        - target: Commencez par la vieille ville.
          pronunciation: koh-mahn-say pahr lah vyehy veel
          meaning: Start with the old town.
        - target: Je vous entoure l’essentiel sur le plan.
          pronunciation: zhuh voo zahn-toor leh-sahn-syehl sewr luh plahn
          meaning: I’ll circle the main sights on the map.
    ask-city-pass:
      intent: ask_city_pass
      target: Il existe un pass touristique ?
      pronunciation: eel ehg-zeest an pahs too-rees-teek
      english: Is there a city pass?
      responses:
        - target: Oui, avec les musées et les transports.
          pronunciation: wee, ah-vehk lay mew-zay ay lay trahn-spor
          meaning: Yes, with museums and transport.
        - target: Non, on paie chaque visite.
          pronunciation: nohn, ohn peh shahk vee-zeet
          meaning: No, you pay for each visit.
    ask-free-sights:
      intent: ask_free_sights
      target: Qu’est-ce qu’on peut visiter gratuitement ?
      pronunciation: kehs kohn puh vee-zee-tay grah-tweet-mahn
      english: What can we visit for free?
      responses:
        - target: Les églises et les jardins.
          pronunciation: lay zay-gleez ay lay zhahr-dan
          meaning: The churches and gardens.
        - target: Certains musées, je vous donne la liste.
          pronunciation: sehr-tan mew-zay, zhuh voo don lah leest
          meaning: Some museums. I’ll give you the list.
    ask-accessible-sights:
      intent: ask_accessible_sights
      target: Quels sites sont accessibles en fauteuil roulant ?
      pronunciation: kehl seet sohn tahk-seh-seebl ahn foh-tuhy roo-lahn
      english: Which sights are wheelchair accessible?
      responses:
        - target: Ceux qui ont ce symbole.
          pronunciation: suh kee ohn suh san-bol
          meaning: The ones with this symbol.
        - target: Les musées, mais attention aux pavés.
          pronunciation: lay mew-zay, meh ah-tahn-syohn oh pah-vay
          meaning: The museums, but watch out for the cobbles.
  Tours and events:
    interests:
      speakerRole: staff
      target: Qu’est-ce qui vous intéresse ?
      pronunciation: kehs kee voo zan-tay-rehs
      english: What are you interested in?
      responses:
        - target: L’histoire et les musées.
          pronunciation: lees-twahr ay lay mew-zay
          meaning: History and museums.
        - target: La nature et les balades.
          pronunciation: lah nah-tewr ay lay bah-lahd
          meaning: Nature and walks.
        - target: La gastronomie.
          pronunciation: lah gahs-troh-noh-mee
          meaning: Food and drink.
    ask-events:
      intent: ask_events
      target: Qu’est-ce qu’il y a à faire ce soir ?
      pronunciation: kehs keel yah ah fehr suh swahr
      english: What’s on tonight?
      responses:
        - target: Un concert sur la place.
          pronunciation: an kohn-sehr sewr lah plahs
          meaning: A concert in the square.
        - target: Pas grand-chose, voici le programme de la semaine.
          pronunciation: pah grahn shohz, vwah-see luh proh-grahm duh lah suh-mehn
          meaning: Not much. Here’s this week’s programme.
    ask-walking-tour:
      intent: ask_walking_tour
      target: Il y a une visite à pied en anglais ?
      pronunciation: eel yah ewn vee-zeet ah pyay ahn nahn-gleh
      english: Is there a walking tour in English?
      responses:
        - target: Oui, à dix heures et demie.
          pronunciation: wee, ah dee zuhr ay duh-mee
          meaning: Yes, at half past ten.
        - target: Seulement en été.
          pronunciation: suhl-mahn ahn nay-tay
          meaning: Only in summer.
    book-tour:
      intent: book_tour
      target: Je voudrais réserver cette visite pour {people}.
      pronunciation: zhuh voo-dreh ray-zehr-vay seht vee-zeet poor {people}
      english: I’d like to book this tour for {people}.
      slots: {people: people}
      responses:
        - target: Pour quel jour ?
          pronunciation: poor kehl zhoor
          meaning: For which day?
          answers:
            - target: Pour {day}.
              pronunciation: poor {day}
              english: For {day}.
              slots: {day: for_day=tomorrow}
            - target: Le plus tôt possible.
              pronunciation: luh plew toh poh-seebl
              english: As soon as possible.
        - target: Elle est déjà complète.
          pronunciation: ehl eh day-zhah kohn-pleht
          meaning: It’s already full.
    ask-meeting-point:
      intent: ask_meeting_point
      target: La visite part d’où ?
      pronunciation: lah vee-zeet pahr doo
      english: Where does the tour start?
      responses:
        - target: D’ici, venez dix minutes avant.
          pronunciation: dee-see, vuh-nay dee mee-newt ah-vahn
          meaning: From here. Come ten minutes early.
        - target: Le point de rendez-vous est sur le billet.
          pronunciation: luh pwan duh rahn-day voo eh sewr luh bee-yeh
          meaning: The meeting point is on the ticket.
    ask-day-trip:
      intent: ask_day_trip
      target: Vous me conseillez quelle excursion à la journée ?
      pronunciation: voo muh kohn-say-yay kehl ehks-kewr-syohn ah lah zhoor-nay
      english: Which day trip would you recommend?
      responses:
        - target: Vous avez une voiture ?
          pronunciation: voo zah-vay ewn vwah-tewr
          meaning: Do you have a car?
          answers:
            - target: Oui, j’en ai une.
              pronunciation: wee, zhahn nay ewn
              english: Yes, I do.
            - target: Non, je prends le train ou le bus.
              pronunciation: nohn, zhuh prahn luh tran oo luh bews
              english: No, I’m travelling by train or bus.
        - target: Ce village vaut le détour.
          pronunciation: suh vee-lahzh voh luh day-toor
          meaning: This village is worth the trip.
    ask-child-activities:
      intent: ask_child_activities
      target: Qu’est-ce qu’il y a pour les enfants ?
      pronunciation: kehs keel yah poor lay zahn-fahn
      english: What is there for children?
      responses:
        - target: Un jeu de piste dans la ville.
          pronunciation: an zhuh duh peest dahn lah veel
          meaning: A treasure hunt round the town.
        - target: Le grand parc et la piscine.
          pronunciation: luh grahn pahrk ay lah pee-seen
          meaning: The big park and the swimming pool.
    ask-rainy-day:
      intent: ask_rainy_day
      target: Qu’est-ce qu’on peut faire s’il pleut ?
      pronunciation: kehs kohn puh fehr seel pluh
      english: What can we do if it rains?
      responses:
        - target: Le musée ou le marché couvert.
          pronunciation: luh mew-zay oo luh mahr-shay koo-vehr
          meaning: The museum or the covered market.
        - target: Il y a des ateliers à visiter.
          pronunciation: eel yah day zah-tuh-lyay ah vee-zee-tay
          meaning: There are workshops you can visit.
    walking-routes:
      target: Vous avez des itinéraires de randonnée ?
      pronunciation: voo zah-vay day zee-tee-nay-rehr duh rahn-doh-nay
      english: Do you have any walking routes?
      responses:
        - target: Oui, classés par difficulté.
          pronunciation: wee, klah-say pahr dee-fee-kewl-tay
          meaning: Yes, graded by difficulty.
        - target: Ils sont à télécharger sur notre site.
          pronunciation: eel sohn tah tay-lay-shahr-zhay sewr notr seet
          meaning: You can download them from our website.
  Practical:
    ask-find-accommodation:
      intent: ask_find_accommodation
      target: Vous pouvez m’aider à trouver une chambre ?
      pronunciation: voo poo-vay meh-day ah troo-vay ewn shahnbr
      english: Can you help me find a room?
      responses:
        - target: Pour combien de nuits ?
          pronunciation: poor kohn-byan duh nwee
          meaning: For how many nights?
          answers:
            - target: '{nights}.'
              pronunciation: '{nights}'
              english: '{nights}.'
              slots: {nights: nights}
            - target: Juste ce soir.
              pronunciation: zhewst suh swahr
              english: Just tonight.
        - target: Voici la liste des hôtels, il faut les appeler.
          pronunciation: vwah-see lah leest day zoh-tehl, eel foh lay zah-play
          meaning: Here’s the list of hotels. You’ll need to ring them.
    ask-local-restaurant:
      intent: ask_local_restaurant
      target: Où mangent les gens d’ici ?
      pronunciation: oo mahnzh lay zhahn dee-see
      english: Where do locals go to eat?
      responses:
        - target: Dans les petites rues, derrière le marché.
          pronunciation: dahn lay puh-teet rew, deh-ryehr luh mahr-shay
          meaning: In the side streets behind the market.
        - target: Je ne peux pas recommander de restaurant, mais voici le guide.
          pronunciation: zhuh nuh puh pah ruh-koh-mahn-day duh rehs-toh-rahn, meh vwah-see luh geed
          meaning: I can’t recommend a restaurant, but here’s the guide.
    ask-bike-hire:
      intent: ask_bike_hire
      target: Où est-ce que je peux louer un vélo ?
      pronunciation: oo ehs kuh zhuh puh loo-ay an vay-loh
      english: Where can I hire a bike?
      responses:
        - target: Il y a un loueur près de la gare.
          pronunciation: eel yah an loo-uhr preh duh lah gahr
          meaning: There’s a hire shop near the station.
        - target: En libre-service, avec l’appli.
          pronunciation: ahn leebr sehr-vees, ah-vehk lah-plee
          meaning: From the self-service stands, with the app.
    ask-market-day:
      intent: ask_market_day
      target: C’est quel jour, le marché ?
      pronunciation: seh kehl zhoor, luh mahr-shay
      english: Which day is the market?
      responses:
        - target: Le samedi matin.
          pronunciation: luh sahm-dee mah-tan
          meaning: Saturday morning.
        - target: Tous les jours, sauf le lundi.
          pronunciation: too lay zhoor, sohf luh lan-dee
          meaning: Every day except Monday.
    ask-weather-forecast:
      intent: ask_weather_forecast
      target: Qu’annonce la météo ?
      pronunciation: kah-nohns lah may-tay-oh
      english: What’s the weather forecast?
      responses:
        - target: Du soleil toute la journée.
          pronunciation: dew soh-lehy toot lah zhoor-nay
          meaning: Sunshine all day.
        - target: De la pluie, et des orages ce soir.
          pronunciation: duh lah plwee, ay day zoh-rahzh suh swahr
          meaning: Rain, and storms this evening.
    ask-area-safety:
      intent: ask_area_safety
      target: Ce quartier est sûr le soir ?
      pronunciation: suh kahr-tyay eh sewr luh swahr
      english: Is this area safe at night?
      responses:
        - target: Oui, mais attention aux pickpockets.
          pronunciation: wee, meh ah-tahn-syohn oh peek-poh-keht
          meaning: Yes, but watch out for pickpockets.
        - target: Tard le soir, prenez plutôt un taxi.
          pronunciation: tahr luh swahr, pruh-nay plew-toh an tahk-see
          meaning: Late at night, take a taxi instead.
