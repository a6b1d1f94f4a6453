note: >-
  Greet the receptionist each time you pass the desk. Breakfast and the nightly tourist tax are often charged on top of the room. “Le
  rez-de-chaussée” is the ground floor, and old buildings may have a tiny lift or none.
sections:
  Checking in:
    reservation:
      target: Bonjour, j’ai une réservation.
      pronunciation: bohn-zhoor, zhay ewn ray-zehr-vah-syohn
      english: Hello, I have a booking.
      responses:
        - target: C’est à quel nom ?
          pronunciation: seh tah kehl nohn
          meaning: What name is it under?
          answers:
            - target: '{name}.'
              pronunciation: '{name}'
              english: '{name}.'
              slots: {name: surname}
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
        - target: Vous avez le numéro de dossier ?
          pronunciation: voo zah-vay luh new-may-roh duh doh-syay
          meaning: Do you have the booking reference?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas sur moi.
              pronunciation: nohn, pah sewr mwah
              english: No, not on me.
    vacancy:
      target: Vous avez une chambre pour ce soir ?
      pronunciation: voo zah-vay ewn shahnbr poor suh swahr
      english: Do you have a room for tonight?
      responses:
        - target: Oui, simple ou double ?
          pronunciation: wee, sanpl oo doobl
          meaning: Yes, single or double?
          answers:
            - target: Une simple, s’il vous plaît.
              pronunciation: ewn sanpl, seel voo pleh
              english: A single, please.
            - target: Une double, s’il vous plaît.
              pronunciation: ewn doobl, seel voo pleh
              english: A double, please.
        - target: L’hôtel est complet.
          pronunciation: loh-tehl eh kohn-pleh
          meaning: The hotel is full.
    nights:
      speakerRole: staff
      target: C’est pour combien de nuits ?
      pronunciation: seh poor kohn-byan duh nwee
      english: How many nights is it for?
      responses:
        - target: Une seule nuit.
          pronunciation: ewn suhl nwee
          meaning: Just one night.
        - target: '{nights}.'
          pronunciation: '{nights}'
          meaning: '{nights}.'
          slots: {nights: nights}
    price:
      intent: ask_room_price
      target: C’est combien la nuit ?
      pronunciation: seh kohn-byan lah nwee
      english: How much is it per night?
      responses:
        - countryCodes: [FR, BE, MC]
          target: Cent dix euros, plus la taxe.
          pronunciation: sahn dee zuh-roh, plews lah tahks
          meaning: A hundred and ten euros, plus tax.
        - target: Ça dépend de la chambre.
          pronunciation: sah day-pahn duh lah shahnbr
          meaning: It depends on the room.
        - countryCodes: [CH]
          target: Cent soixante francs, plus la taxe.
          pronunciation: sahn swah-sahnt frahn, plews lah tahks
          meaning: A hundred and sixty francs, plus tax.
    passport:
      speakerRole: staff
      target: Votre passeport et une carte bancaire, s’il vous plaît.
      pronunciation: votr pahs-por ay ewn kahrt bahn-kehr, seel voo pleh
      english: Your passport and a bank card, please.
      responses:
        - target: Les voici.
          pronunciation: lay vwah-see
          meaning: Here they are.
        - target: J’ai déjà payé en ligne.
          pronunciation: zhay day-zhah pay-yay ahn leeny
          meaning: I’ve already paid online.
    ready:
      intent: ask_room_ready
      target: La chambre est déjà prête ?
      pronunciation: lah shahnbr eh day-zhah preht
      english: Is the room ready yet?
      responses:
        - target: Oui, voici votre clé.
          pronunciation: wee, vwah-see votr klay
          meaning: Yes, here’s your key.
        - target: Pas avant quinze heures.
          pronunciation: pah zah-vahn kanz uhr
          meaning: Not before three.
    lift:
      intent: ask_hotel_lift
      target: Il y a un ascenseur ?
      pronunciation: eel yah an nah-sahn-suhr
      english: Is there a lift?
      responses:
        - target: Au bout du couloir.
          pronunciation: oh boo dew koo-lwahr
          meaning: At the end of the corridor.
        - target: Non, je vous aide à monter.
          pronunciation: nohn, zhuh voo zehd ah mohn-tay
          meaning: No, I’ll help you up.
    parking:
      intent: ask_hotel_parking
      target: Où est-ce que je peux me garer ?
      pronunciation: oo ehs kuh zhuh puh muh gah-ray
      english: Where can I park?
      responses:
        - target: Dans notre garage, c’est payant.
          pronunciation: dahn notr gah-rahzh, seh pay-yahn
          meaning: In our garage, for a fee.
        - target: Au parking public, en face.
          pronunciation: oh pahr-keeng pew-bleek, ahn fahs
          meaning: In the public car park opposite.
    ask-room-for-nights:
      intent: ask_room_for_nights
      target: Vous avez une chambre pour {people}, pour {nights} ?
      pronunciation: voo zah-vay ewn shahnbr poor {people}, poor {nights}
      english: Do you have a room for {people} for {nights}?
      slots: {people: people, nights: nights}
      responses:
        - target: À partir de quand ?
          pronunciation: ah pahr-teer duh kahn
          meaning: Starting when?
          answers:
            - target: Ce soir.
              pronunciation: suh swahr
              english: Tonight.
            - target: '{day}.'
              pronunciation: '{day}'
              english: '{day}.'
              slots: {day: for_day=tomorrow}
        - target: Désolé, on est complet.
          pronunciation: day-zoh-lay, ohn neh kohn-pleh
          meaning: Sorry, we’re full.
    check-in-hotel:
      intent: check_in_hotel
      target: J’ai réservé une chambre. Je m’appelle {name}.
      pronunciation: zhay ray-zehr-vay ewn shahnbr, zhuh mah-pehl {name}
      english: I’ve booked a room. My name is {name}.
      slots: {name: surname}
      responses:
        - target: Vous pouvez l’épeler ?
          pronunciation: voo poo-vay layp-lay
          meaning: Could you spell it?
          answers:
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
            - target: C’est écrit ici, sur mon passeport.
              pronunciation: seh tay-kree ee-see, sewr mohn pahs-por
              english: It’s written here, in my passport.
        - target: Oui, j’ai bien votre réservation.
          pronunciation: wee, zhay byan votr ray-zehr-vah-syohn
          meaning: Yes, I have your booking.
  Your booking:
    state-already-paid:
      intent: state_already_paid
      target: J’ai déjà payé.
      pronunciation: zhay day-zhah pay-yay
      english: I’ve already paid.
      responses:
        - target: En effet, excusez-moi.
          pronunciation: ahn neh-feh, ehks-kew-zay mwah
          meaning: So you have, I’m sorry.
        - target: Vous avez un justificatif ?
          pronunciation: voo zah-vay an zhews-tee-fee-kah-teef
          meaning: Do you have proof of payment?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas sur moi.
              pronunciation: nohn, pah sewr mwah
              english: No, not on me.
        - target: Il reste la taxe de séjour.
          pronunciation: eel rehst lah tahks duh say-zhoor
          meaning: There’s still the tourist tax to pay.
    cancel-booking:
      intent: cancel_booking
      target: Je voudrais annuler ma réservation.
      pronunciation: zhuh voo-dreh ah-new-lay mah ray-zehr-vah-syohn
      english: I’d like to cancel my booking.
      responses:
        - target: C’est à quel nom ?
          pronunciation: seh tah kehl nohn
          meaning: What name is it under?
          answers:
            - target: '{name}.'
              pronunciation: '{name}'
              english: '{name}.'
              slots: {name: surname}
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
        - target: Il y a des frais d’annulation.
          pronunciation: eel yah day freh dah-new-lah-syohn
          meaning: There’s a cancellation fee.
    change-booking:
      intent: change_booking
      target: Je peux modifier ma réservation ?
      pronunciation: zhuh puh moh-dee-fyay mah ray-zehr-vah-syohn
      english: Can I change my booking?
      responses:
        - target: Oui, pour quel jour ?
          pronunciation: wee, poor kehl zhoor
          meaning: Yes, for which day?
          answers:
            - target: Pour {day}, s’il vous plaît.
              pronunciation: poor {day}, seel voo pleh
              english: For {day}, please.
              slots: {day: for_day=tomorrow}
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
        - target: Non, elle n’est pas modifiable.
          pronunciation: nohn, ehl neh pah moh-dee-fyahbl
          meaning: No, it can’t be changed.
  The room:
    beds:
      speakerRole: staff
      target: Un grand lit ou deux lits séparés ?
      pronunciation: an grahn lee oo duh lee say-pah-ray
      english: A double bed or twin beds?
      responses:
        - target: Un grand lit, s’il vous plaît.
          pronunciation: an grahn lee, seel voo pleh
          meaning: A double, please.
        - target: Deux lits, si possible.
          pronunciation: duh lee, see poh-seebl
          meaning: Twin beds, if possible.
    quiet:
      target: Je préférerais une chambre calme.
      pronunciation: zhuh pray-fay-ruh-reh ewn shahnbr kahlm
      english: I’d prefer a quiet room.
      responses:
        - target: Je vous mets côté cour.
          pronunciation: zhuh voo meh koh-tay koor
          meaning: I’ll put you on the courtyard side.
        - target: Il ne reste que côté rue.
          pronunciation: eel nuh rehst kuh koh-tay rew
          meaning: There’s only the street side left.
    cot:
      intent: ask_cot
      target: Vous pouvez ajouter un lit bébé ?
      pronunciation: voo poo-vay ah-zhoo-tay an lee bay-bay
      english: Could you add a cot?
      responses:
        - target: On l’installe tout de suite.
          pronunciation: ohn lan-stahl toot sweet
          meaning: We’ll set it up now.
        - target: La chambre est trop petite.
          pronunciation: lah shahnbr eh troh puh-teet
          meaning: The room is too small.
    ask-twin-beds:
      intent: ask_twin_beds
      target: On voudrait deux lits séparés.
      pronunciation: ohn voo-dreh duh lee say-pah-ray
      english: We’d like two separate beds.
      responses:
        - target: Pas de problème, on les sépare.
          pronunciation: pah duh proh-blehm, ohn lay say-pahr
          meaning: No problem, we’ll separate them.
        - target: Il ne reste que des grands lits.
          pronunciation: eel nuh rehst kuh day grahn lee
          meaning: There are only double beds left.
    ask-double-bed:
      intent: ask_double_bed
      target: On voudrait un grand lit.
      pronunciation: ohn voo-dreh an grahn lee
      english: We’d like a double bed.
      responses:
        - target: C’est bien ce qui est prévu.
          pronunciation: seh byan suh kee eh pray-vew
          meaning: That’s what’s been booked.
        - target: On peut rapprocher les deux lits.
          pronunciation: ohn puh rah-proh-shay lay duh lee
          meaning: We can push the two beds together.
    ask-accessible-room:
      intent: ask_accessible_room
      target: Il me faut une chambre accessible en fauteuil roulant, avec une douche de plain-pied.
      pronunciation: eel muh foh ewn shahnbr ahk-seh-seebl ahn foh-tuhy roo-lahn, ah-vehk ewn doosh duh plan pyay
      english: I need a wheelchair-accessible room with a roll-in shower.
      responses:
        - target: On en a une au rez-de-chaussée.
          pronunciation: ohn nahn nah ewn oh rayd-shoh-say
          meaning: We have one on the ground floor.
        - target: La chambre adaptée est déjà prise.
          pronunciation: lah shahnbr ah-dahp-tay eh day-zhah preez
          meaning: The accessible room is already taken.
    ask-adjacent-rooms:
      intent: ask_adjacent_rooms
      target: On peut avoir des chambres côte à côte ?
      pronunciation: ohn puh ah-vwahr day shahnbr koht ah koht
      english: Could we have rooms next to each other?
      responses:
        - target: Oui, c’est possible.
          pronunciation: wee, seh poh-seebl
          meaning: Yes, that’s possible.
        - target: Non, mais elles sont au même étage.
          pronunciation: nohn, meh zehl sohn toh mehm ay-tahzh
          meaning: No, but they’re on the same floor.
    ask-ground-floor-room:
      intent: ask_ground_floor_room
      target: Je peux avoir une chambre au rez-de-chaussée ?
      pronunciation: zhuh puh ah-vwahr ewn shahnbr oh rayd-shoh-say
      english: Could I have a room on the ground floor?
      responses:
        - target: Oui, il m’en reste une.
          pronunciation: wee, eel mahn rehst ewn
          meaning: Yes, I have one left.
        - target: Toutes les chambres sont à l’étage.
          pronunciation: toot lay shahnbr sohn tah lay-tahzh
          meaning: All the rooms are upstairs.
    ask-door-width:
      intent: ask_door_width
      target: La porte fait combien de centimètres de large ?
      pronunciation: lah port feh kohn-byan duh sahn-tee-mehtr duh lahrzh
      english: How wide is the door, in centimetres?
      responses:
        - target: Quatre-vingts centimètres.
          pronunciation: kah-truh van sahn-tee-mehtr
          meaning: Eighty centimetres.
        - target: Je vais la mesurer.
          pronunciation: zhuh veh lah muh-zew-ray
          meaning: I’ll go and measure it.
    ask-walk-in-shower:
      intent: ask_walk_in_shower
      target: Vous avez une chambre avec une douche à l’italienne ?
      pronunciation: voo zah-vay ewn shahnbr ah-vehk ewn doosh ah lee-tah-lyehn
      english: Do you have a room with a walk-in shower?
      responses:
        - target: Oui, il m’en reste une.
          pronunciation: wee, eel mahn rehst ewn
          meaning: Yes, I have one left.
        - target: Il y a une douche, mais avec une petite marche.
          pronunciation: eel yah ewn doosh, meh ah-vehk ewn puh-teet mahrsh
          meaning: There’s a shower, but it has a small step.
        - target: Non, on n’a que des baignoires.
          pronunciation: nohn, ohn nah kuh day beh-nwahr
          meaning: No, we only have baths.
  Breakfast:
    breakfast-included:
      intent: ask_breakfast_included
      target: Le petit déjeuner est compris ?
      pronunciation: luh puh-tee day-zhuh-nay eh kohn-pree
      english: Is breakfast included?
      responses:
        - target: Oui, de sept à dix heures.
          pronunciation: wee, duh seht ah dee zuhr
          meaning: Yes, from seven to ten.
        - target: Non, c’est en supplément.
          pronunciation: nohn, seh tahn sew-play-mahn
          meaning: No, it’s extra.
    breakfast-tomorrow:
      speakerRole: staff
      target: Vous prendrez le petit déjeuner demain ?
      pronunciation: voo prahn-dray luh puh-tee day-zhuh-nay duh-man
      english: Will you be having breakfast tomorrow?
      responses:
        - target: Oui, pour {people}.
          pronunciation: wee, poor {people}
          meaning: Yes, for {people}.
          slots: {people: people}
        - target: Non merci, on part tôt.
          pronunciation: nohn mehr-see, ohn pahr toh
          meaning: No thanks, we’re leaving early.
    ask-breakfast-time:
      intent: ask_breakfast_time
      target: Le petit déjeuner est à quelle heure ?
      pronunciation: luh puh-tee day-zhuh-nay eh tah kehl uhr
      english: What time is breakfast?
      responses:
        - target: De sept heures à dix heures.
          pronunciation: duh seht uhr ah dee zuhr
          meaning: From seven to ten.
        - target: À partir de huit heures le week-end.
          pronunciation: ah pahr-teer duh weet uhr luh wee-kehnd
          meaning: From eight at weekends.
  Your stay:
    room-number:
      speakerRole: staff
      target: Quel est votre numéro de chambre ?
      pronunciation: kehl eh votr new-may-roh duh shahnbr
      english: What’s your room number?
      responses:
        - target: La {room}.
          pronunciation: lah {room}
          meaning: Room {room}.
          slots: {room: room_number}
        - target: Il est sur ma clé.
          pronunciation: eel eh sewr mah klay
          meaning: It’s on my key.
    wifi:
      target: Quel est le mot de passe du wifi ?
      pronunciation: kehl eh luh moh duh pahs dew wee-fee
      english: What’s the wifi password?
      responses:
        - target: Je vous l’écris.
          pronunciation: zhuh voo lay-kree
          meaning: I’ll write it down.
        - target: Il n’y en a pas, l’accès est libre.
          pronunciation: eel nyahn nah pah, lahk-seh eh leebr
          meaning: There isn’t one, it’s an open network.
    night-door:
      target: Comment on rentre la nuit ?
      pronunciation: koh-mahn ohn rahntr lah nwee
      english: How do we get in at night?
      responses:
        - target: Sonnez, le veilleur ouvrira.
          pronunciation: soh-nay, luh veh-yuhr oo-vree-rah
          meaning: Ring, and the night porter will open up.
        - target: Il y a un code à la porte.
          pronunciation: eel yah an kod ah lah port
          meaning: There’s a code for the door.
    dinner:
      target: Vous connaissez un bon restaurant dans le quartier ?
      pronunciation: voo koh-neh-say an bohn rehs-toh-rahn dahn luh kahr-tyay
      english: Do you know a good restaurant nearby?
      responses:
        - target: Le bistrot du coin. Je réserve ?
          pronunciation: luh bees-troh dew kwan, zhuh ray-zehrv
          meaning: The bistro on the corner. Shall I book?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Vous avez quel budget ?
          pronunciation: voo zah-vay kehl bewd-zheh
          meaning: What’s your budget?
          answers:
            - target: Quelque chose de pas trop cher.
              pronunciation: kehl-kuh shohz duh pah troh shehr
              english: Something not too expensive.
            - target: Le prix n’a pas d’importance.
              pronunciation: luh pree nah pah dan-por-tahns
              english: The price doesn’t matter.
    extend:
      intent: ask_extra_night
      target: Je voudrais rester une nuit de plus.
      pronunciation: zhuh voo-dreh rehs-tay ewn nwee duh plews
      english: I’d like to stay another night.
      responses:
        - target: Il faudra changer de chambre.
          pronunciation: eel foh-drah shahn-zhay duh shahnbr
          meaning: You’ll have to change rooms.
        - target: C’est bon, au même tarif.
          pronunciation: seh bohn, oh mehm tah-reef
          meaning: That’s fine, at the same rate.
    ask-pool-hours:
      intent: ask_pool_hours
      target: La piscine est ouverte jusqu’à quelle heure ?
      pronunciation: lah pee-seen eh too-vehrt zhews-kah kehl uhr
      english: What time is the pool open until?
      responses:
        - target: Jusqu’à vingt heures.
          pronunciation: zhews-kah van tuhr
          meaning: Until 8 pm.
        - target: Elle est fermée en ce moment.
          pronunciation: ehl eh fehr-may ahn suh moh-mahn
          meaning: It’s closed at the moment.
    ask-bike-storage:
      intent: ask_bike_storage
      target: Où est-ce que je peux laisser mon vélo en sécurité ?
      pronunciation: oo ehs kuh zhuh puh leh-say mohn vay-loh ahn say-kew-ree-tay
      english: Where can I leave my bike safely?
      responses:
        - target: On a un local fermé à clé.
          pronunciation: ohn nah an loh-kahl fehr-may ah klay
          meaning: We have a locked storeroom.
        - target: Dans la cour, mais attachez-le.
          pronunciation: dahn lah koor, meh ah-tah-shay luh
          meaning: In the courtyard, but lock it up.
    ask-dry-clothes:
      intent: ask_dry_clothes
      target: Où est-ce que je peux faire sécher mes vêtements et mes chaussures ?
      pronunciation: oo ehs kuh zhuh puh fehr say-shay may veht-mahn ay may shoh-sewr
      english: Where can I dry my clothes and boots?
      responses:
        - target: Il y a un séchoir au sous-sol.
          pronunciation: eel yah an say-shwahr oh soo sol
          meaning: There’s a drying room in the basement.
        - target: Dans votre salle de bains.
          pronunciation: dahn votr sahl duh ban
          meaning: In your bathroom.
  Requests:
    towels:
      intent: ask_more_towels
      target: Il nous faudrait des serviettes propres.
      pronunciation: eel noo foh-dreh day sehr-vyeht propr
      english: We need some clean towels.
      responses:
        - target: Je vous en fais monter.
          pronunciation: zhuh voo zahn feh mohn-tay
          meaning: I’ll have some sent up.
        - target: Combien en voulez-vous ?
          pronunciation: kohn-byan ahn voo-lay voo
          meaning: How many would you like?
          answers:
            - target: Une seule.
              pronunciation: ewn suhl
              english: Just one.
            - target: Pour {people}.
              pronunciation: poor {people}
              english: Enough for {people}.
              slots: {people: people}
    pillow:
      target: Je peux avoir un oreiller en plus ?
      pronunciation: zhuh puh ah-vwahr an noh-ray-yay ahn plews
      english: Can I have an extra pillow?
      responses:
        - target: Il y en a un dans le placard.
          pronunciation: eel yahn nah an dahn luh plah-kahr
          meaning: There’s one in the wardrobe.
        - target: Oui, une couverture aussi ?
          pronunciation: wee, ewn koo-vehr-tewr oh-see
          meaning: Yes, a blanket too?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    kettle:
      intent: ask_borrow_item
      target: Vous pourriez me prêter {item} ?
      pronunciation: voo poo-ryay muh preh-tay {item}
      english: Could you lend me {item}?
      slots: {item: borrowed_item}
      responses:
        - target: Oui, je vais vous chercher ça.
          pronunciation: wee, zhuh veh voo shehr-shay sah
          meaning: Yes, I’ll get that for you.
        - target: Désolé, on n’en a pas.
          pronunciation: day-zoh-lay, ohn nahn nah pah
          meaning: Sorry, we don’t have any.
    adaptor:
      target: Vous avez un adaptateur pour prise anglaise ?
      pronunciation: voo zah-vay an nah-dahp-tah-tuhr poor preez ahn-glehz
      english: Do you have an adaptor for a British plug?
      responses:
        - target: Oui, contre une caution.
          pronunciation: wee, kohntr ewn koh-syohn
          meaning: Yes, for a deposit.
        - target: Ils sont tous prêtés.
          pronunciation: eel sohn toos preh-tay
          meaning: They’re all on loan.
    laundry:
      target: Où est-ce que je peux laver mon linge ?
      pronunciation: oo ehs kuh zhuh puh lah-vay mohn lanzh
      english: Where can I wash my clothes?
      responses:
        - target: Il y a une laverie dans la rue.
          pronunciation: eel yah ewn lahv-ree dahn lah rew
          meaning: There’s a launderette in this street.
        - target: On peut s’en charger pour demain.
          pronunciation: ohn puh sahn shahr-zhay poor duh-man
          meaning: We can have them done by tomorrow.
    wake-up:
      intent: ask_wake_up_call
      target: Vous pouvez me réveiller à {time} ?
      pronunciation: voo poo-vay muh ray-vay-yay ah {time}
      english: Could you wake me at {time}?
      slots: {time: time=06:00}
      responses:
        - target: Entendu, on vous appellera.
          pronunciation: ahn-tahn-dew, ohn voo zah-pehl-rah
          meaning: Certainly, we’ll ring you.
        - target: La réception est fermée à cette heure-là.
          pronunciation: lah ray-sehp-syohn eh fehr-may ah seht uhr lah
          meaning: Reception is closed at that time.
    ask-laundry-service:
      intent: ask_laundry_service
      target: Vous avez un service de blanchisserie ?
      pronunciation: voo zah-vay an sehr-vees duh blahn-shees-ree
      english: Do you have a laundry service?
      responses:
        - target: Oui, le sac est dans l’armoire.
          pronunciation: wee, luh sahk eh dahn lahr-mwahr
          meaning: Yes, the bag is in the wardrobe.
        - target: Non, mais il y a une laverie à côté.
          pronunciation: nohn, meh eel yah ewn lahv-ree ah koh-tay
          meaning: No, but there’s a launderette next door.
    ask-medicine-fridge:
      intent: ask_medicine_fridge
      target: Vous pouvez garder mon médicament au frigo ? Il ne doit pas geler.
      pronunciation: voo poo-vay gahr-day mohn may-dee-kah-mahn oh free-goh, eel nuh dwah pah zhuh-lay
      english: Could you keep my medicine in a fridge? It mustn’t freeze.
      responses:
        - target: Oui, je note votre nom dessus.
          pronunciation: wee, zhuh not votr nohn duh-sew
          meaning: Yes, I’ll put your name on it.
        - target: Il y a un frigo dans la chambre.
          pronunciation: eel yah an free-goh dahn lah shahnbr
          meaning: There’s a fridge in the room.
  Problems:
    key:
      intent: report_key_fault
      target: Ma carte n’ouvre plus la porte.
      pronunciation: mah kahrt noovr plew lah port
      english: My key card won’t open the door any more.
      responses:
        - target: Je vous la réactive.
          pronunciation: zhuh voo lah ray-ahk-teev
          meaning: I’ll reactivate it.
        - target: Tenez, en voici une autre.
          pronunciation: tuh-nay, ahn vwah-see ewn ohtr
          meaning: Here’s another one.
    locked-out:
      target: J’ai laissé ma clé dans la chambre.
      pronunciation: zhay leh-say mah klay dahn lah shahnbr
      english: I’ve left my key in the room.
      responses:
        - target: Je viens vous ouvrir.
          pronunciation: zhuh vyan voo zoo-vreer
          meaning: I’ll come and let you in.
        - target: Rappelez-moi votre nom ?
          pronunciation: rah-play mwah votr nohn
          meaning: What’s your name again?
          answers:
            - target: Je m’appelle {name}.
              pronunciation: zhuh mah-pehl {name}
              english: My name is {name}.
              slots: {name: surname}
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
    hot-water:
      intent: report_no_hot_water
      target: Il n’y a pas d’eau chaude.
      pronunciation: eel nyah pah doh shohd
      english: There’s no hot water.
      responses:
        - target: Laissez couler un peu.
          pronunciation: leh-say koo-lay an puh
          meaning: Let it run for a bit.
        - target: J’envoie quelqu’un.
          pronunciation: zhahn-vwah kehl-kan
          meaning: I’ll send someone.
    air-conditioning:
      intent: report_room_fault
      target: '{fixture} ne marche pas.'
      pronunciation: '{fixture} nuh mahrsh pah'
      english: '{fixture} isn’t working.'
      slots: {fixture: room_fixture}
      responses:
        - target: Vous êtes dans quelle chambre ?
          pronunciation: voo zeht dahn kehl shahnbr
          meaning: Which room are you in?
          answers:
            - target: Chambre {room}.
              pronunciation: shahnbr {room}
              english: Room {room}.
              slots: {room: room_number}
            - target: C’est écrit sur ma clé.
              pronunciation: seh tay-kree sewr mah klay
              english: It’s on my key.
        - target: J’envoie quelqu’un tout de suite.
          pronunciation: zhahn-vwah kehl-kan toot sweet
          meaning: I’ll send someone right away.
    cold:
      target: Il fait froid dans la chambre.
      pronunciation: eel feh frwah dahn lah shahnbr
      english: The room is cold.
      responses:
        - target: Je monte le chauffage.
          pronunciation: zhuh mohnt luh shoh-fahzh
          meaning: I’ll turn up the heating.
        - target: Le thermostat est près du lit.
          pronunciation: luh tehr-moh-stah eh preh dew lee
          meaning: The thermostat is by the bed.
    noise:
      intent: ask_change_room
      target: C’est trop bruyant, on peut changer de chambre ?
      pronunciation: seh troh brwee-yahn, ohn puh shahn-zhay duh shahnbr
      english: It’s too noisy. Can we change rooms?
      responses:
        - target: J’en ai une au cinquième.
          pronunciation: zhahn nay ewn oh san-kyehm
          meaning: I have one on the fifth floor.
        - target: Seulement à partir de demain.
          pronunciation: suhl-mahn ah pahr-teer duh duh-man
          meaning: Only from tomorrow.
    blocked:
      target: Les toilettes sont bouchées.
      pronunciation: lay twah-leht sohn boo-shay
      english: The toilet is blocked.
      responses:
        - target: Le technicien arrive.
          pronunciation: luh tehk-nee-syan ah-reev
          meaning: Maintenance is on the way.
        - target: Utilisez celles du palier en attendant.
          pronunciation: ew-tee-lee-zay sehl dew pah-lyay ahn nah-tahn-dahn
          meaning: Use the one on the landing for now.
    not-cleaned:
      intent: report_room_dirty
      target: La chambre n’a pas été faite.
      pronunciation: lah shahnbr nah pah zay-tay feht
      english: The room hasn’t been cleaned.
      responses:
        - target: Toutes nos excuses, on s’en occupe.
          pronunciation: toot noh zehks-kewz, ohn sahn noh-kewp
          meaning: Our apologies, we’ll see to it.
        - target: Le ménage est sur demande.
          pronunciation: luh may-nahzh eh sewr duh-mahnd
          meaning: Cleaning is on request.
    report-bed-bugs:
      intent: report_bed_bugs
      target: Il y a des punaises de lit dans la chambre.
      pronunciation: eel yah day pew-nehz duh lee dahn lah shahnbr
      english: There are bedbugs in the room.
      responses:
        - target: On vous change de chambre tout de suite.
          pronunciation: ohn voo shahnzh duh shahnbr toot sweet
          meaning: We’ll move you straight away.
        - target: Vous pouvez me montrer ?
          pronunciation: voo poo-vay muh mohn-tray
          meaning: Can you show me?
          answers:
            - target: Oui, voici une photo.
              pronunciation: wee, vwah-see ewn foh-toh
              english: Yes, here’s a photo.
            - target: Oui, venez voir.
              pronunciation: wee, vuh-nay vwahr
              english: Yes, come and look.
    report-lost-room-key:
      intent: report_lost_room_key
      target: J’ai perdu la clé de ma chambre.
      pronunciation: zhay pehr-dew lah klay duh mah shahnbr
      english: I’ve lost my room key.
      responses:
        - target: C’est quelle chambre ?
          pronunciation: seh kehl shahnbr
          meaning: Which room is it?
          answers:
            - target: Chambre {room}.
              pronunciation: shahnbr {room}
              english: Room {room}.
              slots: {room: room_number}
            - target: Je ne sais plus, mais je m’appelle {name}.
              pronunciation: zhuh nuh seh plew, meh zhuh mah-pehl {name}
              english: I can’t remember, but my name is {name}.
              slots: {name: surname}
        - target: Je vous en donne une autre.
          pronunciation: zhuh voo zahn don ewn ohtr
          meaning: I’ll give you another one.
    ask-send-someone:
      intent: ask_send_someone
      target: Vous pouvez envoyer quelqu’un pour y jeter un œil ?
      pronunciation: voo poo-vay ahn-vwah-yay kehl-kan poor ee zhuh-tay an nuhy
      english: Could you send someone to look at it?
      responses:
        - target: Quelqu’un arrive tout de suite.
          pronunciation: kehl-kan ah-reev toot sweet
          meaning: Someone’s coming right away.
        - target: Pas avant demain matin.
          pronunciation: pah ah-vahn duh-man mah-tan
          meaning: Not until tomorrow morning.
    ask-keep-noise-down:
      intent: ask_keep_noise_down
      target: Vous pouvez faire moins de bruit, s’il vous plaît ?
      pronunciation: voo poo-vay fehr mwan duh brwee, seel voo pleh
      english: Could you keep the noise down, please?
      responses:
        - target: Pardon, on va faire attention.
          pronunciation: pahr-dohn, ohn vah fehr ah-tahn-syohn
          meaning: Sorry, we’ll be careful.
        - target: Ça ne vient pas de chez nous.
          pronunciation: sah nuh vyan pah duh shay noo
          meaning: It isn’t coming from our room.
  Leaving:
    checkout-time:
      intent: ask_checkout_time
      target: Il faut libérer la chambre à quelle heure ?
      pronunciation: eel foh lee-bay-ray lah shahnbr ah kehl uhr
      english: What time is check-out?
      responses:
        - target: Avant onze heures.
          pronunciation: ah-vahn ohnz uhr
          meaning: Before eleven.
        - target: À midi au plus tard.
          pronunciation: ah mee-dee oh plew tahr
          meaning: By noon at the latest.
    late:
      intent: ask_late_checkout
      answerInput: time
      target: On peut garder la chambre un peu plus longtemps ?
      pronunciation: ohn puh gahr-day lah shahnbr an puh plew lohn-tahn
      english: Can we keep the room a bit longer?
      responses:
        - target: Jusqu’à treize heures, sans frais.
          pronunciation: zhews-kah trehz uhr, sahn freh
          meaning: Until one, free of charge.
        - target: Non, elle est déjà réservée.
          pronunciation: nohn, ehl eh day-zhah ray-zehr-vay
          meaning: No, it’s already booked.
    pay:
      intent: check_out_hotel
      answerInput: price
      target: Je voudrais régler ma note.
      pronunciation: zhuh voo-dreh ray-glay mah not
      english: I’d like to settle my bill.
      responses:
        - target: Il reste juste la taxe de séjour.
          pronunciation: eel rehst zhewst lah tahks duh say-zhoor
          meaning: There’s just the tourist tax left to pay.
        - target: Tout est déjà payé.
          pronunciation: too teh day-zhah pay-yay
          meaning: It’s all paid already.
    minibar:
      speakerRole: staff
      target: Vous avez pris quelque chose au minibar ?
      pronunciation: voo zah-vay pree kehl-kuh shohz oh mee-nee-bahr
      english: Did you have anything from the minibar?
      responses:
        - target: Non, rien du tout.
          pronunciation: nohn, ryan dew too
          meaning: No, nothing at all.
        - target: Juste une bouteille d’eau.
          pronunciation: zhewst ewn boo-tehy doh
          meaning: Just a bottle of water.
    charge:
      target: Ce montant correspond à quoi ?
      pronunciation: suh mohn-tahn koh-rehs-pohn ah kwah
      english: What is this charge for?
      responses:
        - target: C’est le parking.
          pronunciation: seh luh pahr-keeng
          meaning: That’s for the parking.
        - target: C’est une erreur, je l’enlève.
          pronunciation: seh tewn eh-ruhr, zhuh lahn-lehv
          meaning: It’s a mistake, I’ll remove it.
    invoice:
      target: Vous pouvez m’envoyer la facture ?
      pronunciation: voo poo-vay mahn-vwah-yay lah fahk-tewr
      english: Could you send me the invoice?
      responses:
        - target: À quelle adresse ?
          pronunciation: ah kehl ah-drehs
          meaning: To what address?
          answers:
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
            - target: Celle de la réservation.
              pronunciation: sehl duh lah ray-zehr-vah-syohn
              english: The one on the booking.
        - target: Je vous l’imprime, plutôt.
          pronunciation: zhuh voo lan-preem, plew-toh
          meaning: I’ll print it for you instead.
    luggage:
      target: On peut vous laisser nos bagages ?
      pronunciation: ohn puh voo leh-say noh bah-gahzh
      english: Can we leave our luggage with you?
      responses:
        - target: Oui, gardez ce ticket.
          pronunciation: wee, gahr-day suh tee-keh
          meaning: Yes, keep this ticket.
        - target: Jusqu’à quelle heure ?
          pronunciation: zhews-kah kehl uhr
          meaning: Until what time?
          answers:
            - target: Jusqu’à {time}.
              pronunciation: zhews-kah {time}
              english: Until {time}.
              slots: {time: time=17:00}
            - target: Je ne sais pas encore.
              pronunciation: zhuh nuh seh pah ahn-kor
              english: I don’t know yet.
    ask-leave-luggage:
      intent: ask_leave_luggage
      target: On peut laisser nos bagages ici jusqu’à {time} ?
      pronunciation: ohn puh leh-say noh bah-gahzh ee-see zhews-kah {time}
      english: Can we leave our luggage here until {time}?
      slots: {time: time=17:00}
      responses:
        - target: Oui, gardez ce ticket.
          pronunciation: wee, gahr-day suh tee-keh
          meaning: Yes, keep this ticket.
        - target: Désolé, on n’a pas de bagagerie.
          pronunciation: day-zoh-lay, ohn nah pah duh bah-gahzh-ree
          meaning: Sorry, we have no luggage room.
    airport-taxi:
      target: Il me faut un taxi pour l’aéroport demain matin.
      pronunciation: eel muh foh an tahk-see poor lah-ay-roh-por duh-man mah-tan
      english: I need a taxi to the airport tomorrow morning.
      responses:
        - target: Votre vol est à quelle heure ?
          pronunciation: votr vol eh tah kehl uhr
          meaning: What time is your flight?
          answers:
            - target: À {time}.
              pronunciation: ah {time}
              english: At {time}.
              slots: {time: time}
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
        - target: Je le réserve maintenant.
          pronunciation: zhuh luh ray-zehrv mant-nahn
          meaning: I’ll book it now.
