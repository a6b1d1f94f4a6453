note: >-
  Walkers greet each other with “Bonjour” on paths. Town parks often lock their gates at dusk, and “pelouse interdite” means keep off the
  grass. Do not drink from a fountain marked “eau non potable”. In the mountains, check the weather and the last way down.
countryNotes:
  - countryCodes: [CH]
    text: >-
      Yellow signs mark easy Swiss paths, white-red-white ones mountain trails, and white-blue-white ones alpine routes. Air rescue is on
      1414, or 144 in Valais.
sections:
  Sights:
    want-photo:
      speakerRole: staff
      target: Vous voulez que je vous prenne en photo ?
      pronunciation: voo voo-lay kuh zhuh voo prehn ahn foh-toh
      english: Would you like me to take your photo?
      responses:
        - target: Oui, merci, c’est gentil.
          pronunciation: wee, mehr-see, seh zhahn-tee
          meaning: Yes, thanks, that’s kind.
        - target: Non, merci.
          pronunciation: nohn, mehr-see
          meaning: No, thank you.
    ask-take-our-photo:
      intent: ask_take_our_photo
      target: Vous pourriez nous prendre en photo ?
      pronunciation: voo poo-ryay noo prahndr ahn foh-toh
      english: Could you take a photo of us?
      responses:
        - target: Bien sûr, souriez !
          pronunciation: byan sewr, soo-ryay
          meaning: Of course. Smile!
        - target: J’en refais une ?
          pronunciation: zhahn ruh-feh ewn
          meaning: Shall I take another?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, elle est parfaite.
              pronunciation: nohn, ehl eh pahr-feht
              english: No, it’s perfect.
    ask-best-view:
      intent: ask_best_view
      target: D’où a-t-on la plus belle vue ?
      pronunciation: doo ah tohn lah plew behl vew
      english: Where’s the best view?
      responses:
        - target: De là-haut.
          pronunciation: duh lah oh
          meaning: From up there.
        - target: Un peu plus loin, sur la droite.
          pronunciation: an puh plew lwan, sewr lah drwaht
          meaning: A little further on, on the right.
    ask-free-entry:
      intent: ask_free_entry
      target: L’entrée est gratuite ?
      pronunciation: lahn-tray eh grah-tweet
      english: Is it free to go in?
      responses:
        - target: Oui, c’est gratuit.
          pronunciation: wee, seh grah-twee
          meaning: Yes, it’s free.
        - target: Non, la billetterie est là-bas.
          pronunciation: nohn, lah bee-yeh-tree eh lah bah
          meaning: No, the ticket office is over there.
    ask-monument:
      intent: ask_monument
      target: Quel est ce monument ?
      pronunciation: kehl eh suh moh-new-mahn
      english: What is this monument?
      responses:
        - target: C’est le monument aux morts.
          pronunciation: seh luh moh-new-mahn oh mor
          meaning: It’s the war memorial.
        - target: Il y a un panneau qui l’explique.
          pronunciation: eel yah an pah-noh kee lehks-pleek
          meaning: There’s a board that explains it.
    ask-sunset-time:
      intent: ask_sunset_time
      target: Le soleil se couche à quelle heure ?
      pronunciation: luh soh-lehy suh koosh ah kehl uhr
      english: What time is sunset?
      responses:
        - target: Vers vingt heures.
          pronunciation: vehr van tuhr
          meaning: At about eight.
        - target: Dans une demi-heure.
          pronunciation: dahn zewn duh-mee uhr
          meaning: In half an hour.
    ask-drone:
      intent: ask_drone
      target: Je peux faire voler un drone ici ?
      pronunciation: zhuh puh fehr voh-lay an drohn ee-see
      english: May I fly a drone here?
      responses:
        - target: Non, c’est interdit.
          pronunciation: nohn, seh tan-tehr-dee
          meaning: No, it’s not allowed.
        - target: Il faut une autorisation.
          pronunciation: eel foh ewn oh-toh-ree-zah-syohn
          meaning: You need a permit.
  Parks:
    gates-closing:
      speakerRole: staff
      target: Le parc va fermer, dirigez-vous vers la sortie.
      pronunciation: luh pahrk vah fehr-may, dee-ree-zhay voo vehr lah sor-tee
      english: The park is closing. Please head for the exit.
      responses:
        - target: Quelle est la sortie la plus proche ?
          pronunciation: kehl eh lah sor-tee lah plew prosh
          meaning: Which is the nearest exit?
        - target: Il rouvre à quelle heure ?
          pronunciation: eel roovr ah kehl uhr
          meaning: What time does it reopen?
    keep-off-grass:
      speakerRole: staff
      target: La pelouse est interdite.
      pronunciation: lah puh-looz eh tan-tehr-deet
      english: You’re not allowed on the grass.
      responses:
        - target: Pardon, je ne savais pas.
          pronunciation: pahr-dohn, zhuh nuh sah-veh pah
          meaning: Sorry, I didn’t know.
        - target: Où est-ce qu’on peut s’asseoir ?
          pronunciation: oo ehs kohn puh sah-swahr
          meaning: Where can we sit?
    ask-refill-water:
      intent: ask_refill_water
      target: Où est-ce que je peux remplir ma gourde ?
      pronunciation: oo ehs kuh zhuh puh rahn-pleer mah goord
      english: Where can I fill my bottle?
      responses:
        - target: Il y a une fontaine d’eau potable à l’entrée.
          pronunciation: eel yah ewn fohn-tehn doh poh-tahbl ah lahn-tray
          meaning: There’s a drinking fountain at the entrance.
        - target: Pas ici, l’eau n’est pas potable.
          pronunciation: pah ee-see, loh neh pah poh-tahbl
          meaning: Not here. The water isn’t safe to drink.
    ask-picnic:
      intent: ask_picnic
      target: On peut pique-niquer ici ?
      pronunciation: ohn puh peek-nee-kay ee-see
      english: Can we have a picnic here?
      responses:
        - target: Oui, mais remportez vos déchets.
          pronunciation: wee, meh rahn-por-tay voh day-sheh
          meaning: Yes, but take your rubbish away.
        - target: Seulement aux tables.
          pronunciation: suhl-mahn oh tahbl
          meaning: Only at the tables.
    ask-dogs-allowed:
      intent: ask_dogs_allowed
      target: Les chiens sont admis ?
      pronunciation: lay shyan sohn tahd-mee
      english: Are dogs allowed?
      responses:
        - target: Oui, tenus en laisse.
          pronunciation: wee, tuh-new ahn lehs
          meaning: Yes, on a lead.
        - target: Non, même en laisse.
          pronunciation: nohn, mehm ahn lehs
          meaning: No, not even on a lead.
    ask-playground:
      intent: ask_playground
      target: Il y a une aire de jeux ?
      pronunciation: eel yah ewn ehr duh zhuh
      english: Is there a playground?
      responses:
        - target: Oui, au bout de l’allée.
          pronunciation: wee, oh boo duh lah-lay
          meaning: Yes, at the end of the path.
        - target: Pas dans ce parc.
          pronunciation: pah dahn suh pahrk
          meaning: Not in this park.
    ask-shade-seat:
      intent: ask_shade_seat
      target: On peut s’asseoir à l’ombre quelque part ?
      pronunciation: ohn puh sah-swahr ah lohnbr kehl-kuh pahr
      english: Is there somewhere to sit in the shade?
      responses:
        - target: Il y a des bancs sous les arbres.
          pronunciation: eel yah day bahn soo lay zahrbr
          meaning: There are benches under the trees.
        - target: Seulement à la buvette.
          pronunciation: suhl-mahn ah lah bew-veht
          meaning: Only at the refreshment stand.
    ask-safe-to-swim:
      intent: ask_safe_to_swim
      target: On peut se baigner ici sans danger ?
      pronunciation: ohn puh suh beh-nyay ee-see sahn dahn-zhay
      english: Is it safe to swim here?
      responses:
        - target: Seulement dans la zone surveillée.
          pronunciation: suhl-mahn dahn lah zohnn sewr-vay-yay
          meaning: Only in the supervised area.
        - target: Non, la baignade est interdite.
          pronunciation: nohn, lah beh-nyahd eh tan-tehr-deet
          meaning: No, swimming isn’t allowed.
    hire-sun-loungers:
      intent: hire_sun_loungers
      target: Je voudrais louer {loungers} et un parasol.
      pronunciation: zhuh voo-dreh loo-ay {loungers} ay an pah-rah-sol
      english: I’d like to hire {loungers} and a parasol.
      slots: {loungers: loungers}
      responses:
        - target: Pour la journée ?
          pronunciation: poor lah zhoor-nay
          meaning: For the day?
          answers:
            - target: Oui, toute la journée.
              pronunciation: wee, toot lah zhoor-nay
              english: Yes, all day.
            - target: Juste l’après-midi.
              pronunciation: zhewst lah-preh mee-dee
              english: Just the afternoon.
        - target: Tout est déjà loué.
          pronunciation: too teh day-zhah loo-ay
          meaning: They’re all taken.
    ask-lifeguard:
      intent: ask_lifeguard
      target: La baignade est surveillée ici ?
      pronunciation: lah beh-nyahd eh sewr-vay-yay ee-see
      english: Is there a lifeguard here?
      responses:
        - target: Oui, entre les drapeaux.
          pronunciation: wee, ahntr lay drah-poh
          meaning: Yes, between the flags.
        - target: Non, c’est à vos risques et périls.
          pronunciation: nohn, seh tah voh reesk ay pay-reel
          meaning: No, you swim at your own risk.
  Trails:
    ask-trail-start:
      intent: ask_trail_start
      target: Le sentier commence où ?
      pronunciation: luh sahn-tyay koh-mahns oo
      english: Where does the path start?
      responses:
        - target: Derrière le parking, suivez les balises.
          pronunciation: deh-ryehr luh pahr-keeng, swee-vay lay bah-leez
          meaning: Behind the car park. Follow the markers.
        - target: Il est fermé en ce moment.
          pronunciation: eel eh fehr-may ahn suh moh-mahn
          meaning: It’s closed at the moment.
    ask-trail-difficulty:
      intent: ask_trail_difficulty
      target: C’est une randonnée difficile ?
      pronunciation: seh tewn rahn-doh-nay dee-fee-seel
      english: Is it a difficult walk?
      responses:
        - target: Non, c’est presque plat.
          pronunciation: nohn, seh prehs-kuh plah
          meaning: No, it’s almost flat.
        - target: Oui, il faut de bonnes chaussures.
          pronunciation: wee, eel foh duh bon shoh-sewr
          meaning: Yes, you need good shoes.
    ask-trail-length:
      intent: ask_trail_length
      target: Il y a combien de temps de marche ?
      pronunciation: eel yah kohn-byan duh tahn duh mahrsh
      english: How long is the walk?
      responses:
        - target: Deux heures, aller-retour.
          pronunciation: duh zuhr, ah-lay ruh-toor
          meaning: Two hours, there and back.
        - target: Quarante minutes jusqu’en haut.
          pronunciation: kah-rahnt mee-newt zhews-kahn oh
          meaning: Forty minutes to the top.
    ask-path-accessible:
      intent: ask_path_accessible
      target: Le chemin est praticable en fauteuil roulant ou avec une poussette ?
      pronunciation: luh shuh-man eh prah-tee-kahbl ahn foh-tuhy roo-lahn oo ah-vehk ewn poo-seht
      english: Is the path suitable for a wheelchair or a pushchair?
      responses:
        - target: Oui, il est goudronné.
          pronunciation: wee, eel eh goo-droh-nay
          meaning: Yes, it’s tarmacked.
        - target: Non, il y a des marches et des cailloux.
          pronunciation: nohn, eel yah day mahrsh ay day kah-yoo
          meaning: No, there are steps and stones.
    right-trail:
      target: C’est bien le chemin pour redescendre ?
      pronunciation: seh byan luh shuh-man poor ruh-day-sahndr
      english: Is this the path back down?
      responses:
        - target: Oui, ne quittez pas le sentier.
          pronunciation: wee, nuh kee-tay pah luh sahn-tyay
          meaning: Yes, don’t leave the path.
        - target: Non, revenez au dernier panneau.
          pronunciation: nohn, ruh-vuh-nay oh dehr-nyay pah-noh
          meaning: No, go back to the last signpost.
    need-rescue-outdoors:
      intent: need_rescue_outdoors
      target: On est bloqués, on a besoin des secours.
      pronunciation: ohn neh bloh-kay, ohn nah buh-zwan day suh-koor
      english: We’re stuck and need rescuing.
      responses:
        - target: Restez où vous êtes. Il y a des blessés ?
          pronunciation: rehs-tay oo voo zeht, eel yah day bleh-say
          meaning: Stay where you are. Is anyone hurt?
          answers:
            - target: Oui, {people}.
              pronunciation: wee, {people}
              english: Yes, {people}.
              slots: {people: people=1}
            - target: Non, personne.
              pronunciation: nohn, pehr-son
              english: No, nobody.
        - target: Envoyez-nous votre position.
          pronunciation: ahn-vwah-yay noo votr poh-zee-syohn
          meaning: Send us your location.
    ask-easy-route:
      intent: ask_easy_route
      target: Quels sont les parcours faciles ?
      pronunciation: kehl sohn lay pahr-koor fah-seel
      english: Which routes are easy?
      responses:
        - target: Je vous les montre sur le plan.
          pronunciation: zhuh voo lay mohntr sewr luh plahn
          meaning: I’ll show them to you on the map.
        - target: Il n’y a rien de facile par ici.
          pronunciation: eel nyah ryan duh fah-seel pahr ee-see
          meaning: There’s nothing easy around here.
    ask-restrain-dog:
      intent: ask_restrain_dog
      target: Tenez votre chien, s’il vous plaît.
      pronunciation: tuh-nay votr shyan, seel voo pleh
      english: Please hold on to your dog.
      responses:
        - target: Pardon, je l’attache.
          pronunciation: pahr-dohn, zhuh lah-tahsh
          meaning: Sorry, I’ll put him on the lead.
        - target: Il n’est pas méchant.
          pronunciation: eel neh pah may-shahn
          meaning: He won’t hurt you.
  Sports:
    ask-equipment-hire:
      intent: ask_equipment_hire
      target: On peut louer le matériel ici ?
      pronunciation: ohn puh loo-ay luh mah-tay-ryehl ee-see
      english: Can I hire the equipment here?
      responses:
        - target: Oui, à l’heure ou à la journée.
          pronunciation: wee, ah luhr oo ah lah zhoor-nay
          meaning: Yes, by the hour or by the day.
        - target: Non, au magasin d’à côté.
          pronunciation: nohn, oh mah-gah-zan dah koh-tay
          meaning: No, at the shop next door.
    ask-beginner-suitable:
      intent: ask_beginner_suitable
      target: Ça convient aux débutants ?
      pronunciation: sah kohn-vyan oh day-bew-tahn
      english: Is it suitable for beginners?
      responses:
        - target: Oui, tout à fait.
          pronunciation: wee, too tah feh
          meaning: Yes, absolutely.
        - target: Non, il faut un bon niveau.
          pronunciation: nohn, eel foh an bohn nee-voh
          meaning: No, you need to be experienced.
    ask-lesson-in-english:
      intent: ask_lesson_in_english
      target: Je peux réserver un cours en anglais ?
      pronunciation: zhuh puh ray-zehr-vay an koor ahn nahn-gleh
      english: Can I book a lesson in English?
      responses:
        - target: Oui, pour quel jour ?
          pronunciation: wee, poor kehl zhoor
          meaning: Yes, for which day?
          answers:
            - target: Pour {day}, s’il vous plaît.
              pronunciation: poor {day}, seel voo pleh
              english: For {day}, please.
              slots: {day: for_day=tomorrow}
            - target: Le plus tôt possible.
              pronunciation: luh plew toh poh-seebl
              english: As soon as possible.
        - target: Non, seulement en français.
          pronunciation: nohn, suhl-mahn ahn frahn-seh
          meaning: No, only in French.
    ask-bigger-boots:
      intent: ask_bigger_boots
      target: Ces chaussures sont trop serrées.
      pronunciation: say shoh-sewr sohn troh seh-ray
      english: These boots are too tight.
      responses:
        - target: Essayez la pointure au-dessus.
          pronunciation: eh-say-yay lah pwan-tewr oh duh-sew
          meaning: Try the next size up.
        - target: Je vais les desserrer.
          pronunciation: zhuh veh lay day-seh-ray
          meaning: I’ll loosen them.
    ask-borrow-bike-pump:
      intent: ask_borrow_bike_pump
      target: Mon vélo a un pneu à plat. Vous avez une pompe ?
      pronunciation: mohn vay-loh ah an pnuh ah plah, voo zah-vay ewn pohnp
      english: My bike has a flat tyre. Do you have a pump?
      responses:
        - target: Oui, tenez.
          pronunciation: wee, tuh-nay
          meaning: Yes, here you are.
        - target: Non, mais il y a un réparateur pas loin.
          pronunciation: nohn, meh zeel yah an ray-pah-rah-tuhr pah lwan
          meaning: No, but there’s a repair shop not far away.
