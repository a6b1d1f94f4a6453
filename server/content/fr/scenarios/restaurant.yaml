note: >-
  Say “Bonjour” or “Bonsoir” at the door and wait to be seated. “La carte” is the menu, “le menu” is a set meal, and “l’entrée” is the
  starter. Service is included, and the bill usually arrives only when you ask for it.
countryNotes:
  - countryCodes: [FR]
    text: >-
      In France, bread and a jug of tap water come free with a meal.
  - countryCodes: [BE]
    text: >-
      In Belgium many restaurants serve only bottled water. “Dîner” can mean lunch, and “souper” the evening meal.
  - countryCodes: [CH]
    text: >-
      In Switzerland tap water may be charged for, and wine by the glass is priced by the decilitre. “Dîner” is lunch, and “souper” the
      evening meal.
sections:
  Arriving:
    table-for-two:
      intent: ask_table
      target: Une table pour {people}, s’il vous plaît.
      pronunciation: ewn tahbl poor {people}, seel voo pleh
      english: A table for {people}, please.
      slots: {people: people}
      responses:
        - target: Suivez-moi.
          pronunciation: swee-vay mwah
          meaning: Follow me.
        - target: Désolé, on est complet.
          pronunciation: day-zoh-lay, ohn neh kohn-pleh
          meaning: Sorry, we’re full.
    booked:
      speakerRole: staff
      target: Vous avez réservé ?
      pronunciation: voo zah-vay ray-zehr-vay
      english: Have you booked?
      responses:
        - target: Oui, voici la confirmation.
          pronunciation: wee, vwah-see lah kohn-feer-mah-syohn
          meaning: Yes, here’s the confirmation.
        - target: Non, vous avez de la place ?
          pronunciation: nohn, voo zah-vay duh lah plahs
          meaning: No, do you have room?
    how-many:
      speakerRole: staff
      target: Vous êtes combien ?
      pronunciation: voo zeht kohn-byan
      english: How many of you are there?
      responses:
        - target: Nous sommes {count}.
          pronunciation: noo som {count}
          meaning: There are {count} of us.
          slots: {count: group_size}
        - target: Une seule personne.
          pronunciation: ewn suhl pehr-son
          meaning: Just one.
    book:
      target: Je voudrais réserver pour demain soir.
      pronunciation: zhuh voo-dreh ray-zehr-vay poor duh-man swahr
      english: I’d like to book for tomorrow evening.
      responses:
        - target: À quelle heure ?
          pronunciation: ah kehl uhr
          meaning: What time?
          answers:
            - target: À {time}.
              pronunciation: ah {time}
              english: At {time}.
              slots: {time: time=20:00}
            - target: Le plus tôt possible.
              pronunciation: luh plew toh poh-seebl
              english: As early as possible.
        - target: C’est à quel nom ?
          pronunciation: seh tah kehl nohn
          meaning: What name shall I put it under?
          answers:
            - target: '{name}.'
              pronunciation: '{name}'
              english: '{name}.'
              slots: {name: surname}
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
    wait:
      answerInput: number
      target: Il y a combien d’attente ?
      pronunciation: eel yah kohn-byan dah-tahnt
      english: How long is the wait?
      responses:
        - target: Une vingtaine de minutes.
          pronunciation: ewn van-tehn duh mee-newt
          meaning: About twenty minutes.
        - target: Revenez à neuf heures.
          pronunciation: ruh-vuh-nay ah nuh vuhr
          meaning: Come back at nine.
    kitchen-open:
      intent: ask_kitchen_open
      target: La cuisine est encore ouverte ?
      pronunciation: lah kwee-zeen eh tahn-kor oo-vehrt
      english: Is the kitchen still open?
      responses:
        - target: Oui, mais commandez vite.
          pronunciation: wee, meh koh-mahn-day veet
          meaning: Yes, but order quickly.
        - target: Non, le service est fini.
          pronunciation: nohn, luh sehr-vees eh fee-nee
          meaning: No, we’ve stopped serving.
    high-chair:
      intent: ask_high_chair
      target: Vous avez une chaise haute ?
      pronunciation: voo zah-vay ewn shehz oht
      english: Do you have a high chair?
      responses:
        - target: Je vous l’apporte.
          pronunciation: zhuh voo lah-port
          meaning: I’ll bring it.
        - target: Seulement un rehausseur.
          pronunciation: suhl-mahn an ruh-oh-suhr
          meaning: Only a booster seat.
    state-table-booking:
      intent: state_table_booking
      target: J’ai réservé une table. Je m’appelle {name}.
      pronunciation: zhay ray-zehr-vay ewn tahbl, zhuh mah-pehl {name}
      english: I’ve booked a table. My name is {name}.
      slots: {name: surname}
      responses:
        - target: Oui, suivez-moi.
          pronunciation: wee, swee-vay mwah
          meaning: Yes, follow me.
        - target: Je ne trouve pas. Pour quelle heure ?
          pronunciation: zhuh nuh troov pah, poor kehl uhr
          meaning: I can’t find it. For what time?
          answers:
            - target: Pour {time}.
              pronunciation: poor {time}
              english: For {time}.
              slots: {time: time=20:00}
            - target: L’heure est sur la confirmation, tenez.
              pronunciation: luhr eh sewr lah kohn-feer-mah-syohn, tuh-nay
              english: The time is on the confirmation. Here you are.
    ask-sit-outside:
      intent: ask_sit_outside
      target: On peut manger en terrasse ?
      pronunciation: ohn puh mahn-zhay ahn teh-rahs
      english: Can we eat outside?
      responses:
        - target: Oui, choisissez votre table.
          pronunciation: wee, shwah-zee-say votr tahbl
          meaning: Yes, pick your table.
        - target: La terrasse est complète.
          pronunciation: lah teh-rahs eh kohn-pleht
          meaning: The terrace is full.
    ask-wheelchair-table:
      intent: ask_wheelchair_table
      target: Vous avez une table avec de la place pour un fauteuil roulant ?
      pronunciation: voo zah-vay ewn tahbl ah-vehk duh lah plahs poor an foh-tuhy roo-lahn
      english: Do you have a table with room for a wheelchair?
      responses:
        - target: Oui, j’enlève une chaise.
          pronunciation: wee, zhahn-lehv ewn shehz
          meaning: Yes, I’ll take a chair away.
        - target: Seulement en terrasse.
          pronunciation: suhl-mahn ahn teh-rahs
          meaning: Only on the terrace.
    book-table:
      intent: book_table
      target: Je voudrais réserver une table pour {people}, {day} à {time}.
      pronunciation: zhuh voo-dreh ray-zehr-vay ewn tahbl poor {people}, {day} ah {time}
      english: I’d like to book a table for {people} {day} at {time}.
      slots: {people: people, day: day=tomorrow, time: time=20:00}
      responses:
        - target: C’est complet à cette heure-là. Une autre heure vous irait ?
          pronunciation: seh kohn-pleh ah seht uhr lah, ewn ohtr uhr voo zee-reh
          meaning: We’re full then. Would another time suit you?
          answers:
            - target: Oui, à {time}, si possible.
              pronunciation: wee, ah {time}, see poh-seebl
              english: Yes, at {time}, if possible.
              slots: {time: time=21:00}
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: C’est à quel nom ?
          pronunciation: seh tah kehl nohn
          meaning: What name shall I put it under?
          answers:
            - target: '{name}.'
              pronunciation: '{name}'
              english: '{name}.'
              slots: {name: surname}
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
    state-dining-alone:
      intent: state_dining_alone
      target: C’est pour une personne.
      pronunciation: seh poor ewn pehr-son
      english: It’s just me.
      responses:
        - target: Très bien, suivez-moi.
          pronunciation: treh byan, swee-vay mwah
          meaning: Certainly, follow me.
        - target: Au comptoir, ça vous va ?
          pronunciation: oh kohn-twahr, sah voo vah
          meaning: Is the counter all right for you?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Je préfère une table.
              pronunciation: zhuh pray-fehr ewn tahbl
              english: I’d prefer a table.
  The menu:
    ask-menu:
      intent: ask_menu
      target: La carte, s’il vous plaît.
      pronunciation: lah kahrt, seel voo pleh
      english: The menu, please.
      responses:
        - target: Je vous l’apporte.
          pronunciation: zhuh voo lah-port
          meaning: I’ll bring it.
        - target: Tout est sur l’ardoise.
          pronunciation: too teh sewr lahr-dwahz
          meaning: It’s all on the blackboard.
    english-menu:
      intent: ask_english_menu
      target: Vous avez la carte en anglais ?
      pronunciation: voo zah-vay lah kahrt ahn nahn-gleh
      english: Do you have the menu in English?
      responses:
        - target: Oui, c’est au dos.
          pronunciation: wee, seh toh doh
          meaning: Yes, it’s on the back.
        - target: Non, mais je vous explique.
          pronunciation: nohn, meh zhuh voo zehks-pleek
          meaning: No, but I’ll explain.
    aperitif:
      speakerRole: staff
      target: Un apéritif pour commencer ?
      pronunciation: an nah-pay-ree-teef poor koh-mahn-say
      english: A drink to start?
      responses:
        - target: Deux kirs, s’il vous plaît.
          pronunciation: duh keer, seel voo pleh
          meaning: Two kirs, please.
        - target: Non merci, juste de l’eau.
          pronunciation: nohn mehr-see, zhewst duh loh
          meaning: No thanks, just water.
    dish-of-day:
      target: Quel est le plat du jour ?
      pronunciation: kehl eh luh plah dew zhoor
      english: What’s the dish of the day?
      responses:
        - target: Une blanquette de veau.
          pronunciation: ewn blahn-keht duh voh
          meaning: Veal in cream sauce.
        - target: Il n’y en a plus.
          pronunciation: eel nyahn nah plew
          meaning: There’s none left.
    recommend:
      intent: ask_recommendation
      target: Qu’est-ce que vous me conseillez ?
      pronunciation: kehs kuh voo muh kohn-say-yay
      english: What do you recommend?
      responses:
        - target: Le canard est excellent.
          pronunciation: luh kah-nahr eh tehk-seh-lahn
          meaning: The duck is excellent.
        - target: Plutôt viande ou poisson ?
          pronunciation: plew-toh vyahnd oo pwah-sohn
          meaning: Do you prefer meat or fish?
          answers:
            - target: Plutôt viande.
              pronunciation: plew-toh vyahnd
              english: Meat.
            - target: Plutôt poisson.
              pronunciation: plew-toh pwah-sohn
              english: Fish.
            - target: Ni l’un ni l’autre.
              pronunciation: nee lan nee lohtr
              english: Neither.
    offal:
      target: Il y a des abats dans ce plat ?
      pronunciation: eel yah day zah-bah dahn suh plah
      english: Is there offal in this dish?
      responses:
        - target: Oui, des rognons.
          pronunciation: wee, day roh-nyohn
          meaning: Yes, kidneys.
        - target: Non, c’est du filet.
          pronunciation: nohn, seh dew fee-leh
          meaning: No, it’s fillet.
    side:
      target: C’est servi avec quoi ?
      pronunciation: seh sehr-vee ah-vehk kwah
      english: What does it come with?
      responses:
        - target: Des frites maison.
          pronunciation: day freet meh-zohn
          meaning: Homemade chips.
        - target: Riz ou légumes, au choix.
          pronunciation: ree oo lay-gewm, oh shwah
          meaning: Your choice of rice or vegetables.
    vegetarian:
      dietaryRestriction: vegetarian
      target: Ce plat est végétarien ?
      pronunciation: suh plah eh vay-zhay-tah-ryan
      english: Is this dish vegetarian?
      responses:
        - target: Il est entièrement végétarien.
          pronunciation: eel eh tahn-tyehr-mahn vay-zhay-tah-ryan
          meaning: It’s completely vegetarian.
          suitability: unknown
        - target: Il y a des lardons dedans.
          pronunciation: eel yah day lahr-dohn duh-dahn
          meaning: It has bacon in it.
          suitability: unsuitable
        - target: Je ne sais pas, je demande au chef.
          pronunciation: zhuh nuh seh pah, zhuh duh-mahnd oh shehf
          meaning: I don’t know, I’ll ask the chef.
          suitability: unknown
    children:
      target: Vous avez un menu enfant ?
      pronunciation: voo zah-vay an muh-new ahn-fahn
      english: Is there a children’s meal?
      responses:
        - target: Oui, steak haché, frites et une glace.
          pronunciation: wee, stehk ah-shay, freet ay ewn glahs
          meaning: Yes, a beef patty, chips and an ice cream.
        - target: On peut faire une demi-portion.
          pronunciation: ohn puh fehr ewn duh-mee por-syohn
          meaning: We can do a half portion.
    ask-set-menu:
      intent: ask_set_menu
      target: Vous avez un menu ou une formule ?
      pronunciation: voo zah-vay an muh-new oo ewn for-mewl
      english: Is there a set menu?
      responses:
        - target: Oui, entrée, plat et dessert.
          pronunciation: wee, ahn-tray, plah ay day-sehr
          meaning: Yes, starter, main and dessert.
        - target: Le soir, c’est à la carte.
          pronunciation: luh swahr, seh tah lah kahrt
          meaning: In the evening it’s à la carte.
    ask-dish-spicy:
      intent: ask_dish_spicy
      target: C’est piquant ?
      pronunciation: seh pee-kahn
      english: Is it spicy?
      responses:
        - target: Non, pas du tout.
          pronunciation: nohn, pah dew too
          meaning: No, not at all.
        - target: Oui, c’est assez relevé.
          pronunciation: wee, seh tah-say ruhl-vay
          meaning: Yes, it’s quite hot.
    ask-more-time-to-order:
      intent: ask_more_time_to_order
      target: Il nous faut encore quelques minutes.
      pronunciation: eel noo foh ahn-kor kehl-kuh mee-newt
      english: We need a few more minutes.
      responses:
        - target: Prenez votre temps.
          pronunciation: pruh-nay votr tahn
          meaning: Take your time.
        - target: D’accord, mais la cuisine ferme bientôt.
          pronunciation: dah-kor, meh lah kwee-zeen fehrm byan-toh
          meaning: All right, but the kitchen closes soon.
  Ordering:
    chosen:
      speakerRole: staff
      target: Vous avez choisi ?
      pronunciation: voo zah-vay shwah-zee
      english: Are you ready to order?
      responses:
        - target: Oui, je vais prendre ça.
          pronunciation: wee, zhuh veh prahndr sah
          meaning: Yes, I’ll have this.
        - target: Pas encore, deux minutes, s’il vous plaît.
          pronunciation: pah zahn-kor, duh mee-newt, seel voo pleh
          meaning: Not yet. Two minutes, please.
    set-menu:
      target: Je vais prendre le menu.
      pronunciation: zhuh veh prahndr luh muh-new
      english: I’ll have the set meal.
      responses:
        - target: Avec entrée ou dessert ?
          pronunciation: ah-vehk ahn-tray oo day-sehr
          meaning: With a starter or a dessert?
          answers:
            - target: Avec l’entrée.
              pronunciation: ah-vehk lahn-tray
              english: With the starter.
            - target: Avec le dessert.
              pronunciation: ah-vehk luh day-sehr
              english: With the dessert.
        - target: C’est seulement le midi.
          pronunciation: seh suhl-mahn luh mee-dee
          meaning: That’s only at lunchtime.
    cooking:
      speakerRole: staff
      target: Quelle cuisson pour la viande ?
      pronunciation: kehl kwee-sohn poor lah vyahnd
      english: How would you like the meat cooked?
      responses:
        - target: Saignant, s’il vous plaît.
          pronunciation: seh-nyahn, seel voo pleh
          meaning: Rare, please.
        - target: À point.
          pronunciation: ah pwan
          meaning: Medium, still pink.
        - target: Bien cuit.
          pronunciation: byan kwee
          meaning: Well done.
    swap:
      target: Je peux avoir des légumes à la place ?
      pronunciation: zhuh puh ah-vwahr day lay-gewm ah lah plahs
      english: Can I have vegetables instead?
      responses:
        - target: Des haricots verts, ça vous va ?
          pronunciation: day ah-ree-koh vehr, sah voo vah
          meaning: Are green beans all right?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Plutôt une salade.
              pronunciation: plew-toh ewn sah-lahd
              english: I’d rather have a salad.
        - target: Le chef ne change pas les plats.
          pronunciation: luh shehf nuh shahnzh pah lay plah
          meaning: The chef doesn’t alter dishes.
    sauce:
      intent: ask_sauce_on_side
      target: La sauce à part, s’il vous plaît.
      pronunciation: lah sohs ah pahr, seel voo pleh
      english: The sauce on the side, please.
      responses:
        - target: C’est noté.
          pronunciation: seh noh-tay
          meaning: Got it.
        - target: C’est cuit dans la sauce.
          pronunciation: seh kwee dahn lah sohs
          meaning: It’s cooked in the sauce.
    share:
      target: On va partager l’entrée.
      pronunciation: ohn vah pahr-tah-zhay lahn-tray
      english: We’ll share the starter.
      responses:
        - target: Je vous mets deux assiettes.
          pronunciation: zhuh voo meh duh zah-syeht
          meaning: I’ll bring two plates.
        - target: D’accord, et ensuite ?
          pronunciation: dah-kor, ay ahn-sweet
          meaning: All right, and to follow?
          answers:
            - target: Ensuite, on va prendre ce plat.
              pronunciation: ahn-sweet, ohn vah prahndr suh plah
              english: Then we’ll have this dish.
            - target: Ce sera tout, merci.
              pronunciation: suh suh-rah too, mehr-see
              english: That’s all, thank you.
    order-dish:
      intent: order_dish
      target: '{dish}, s’il vous plaît.'
      pronunciation: '{dish}, seel voo pleh'
      english: '{dish}, please.'
      slots: {dish: dish}
      responses:
        - target: Très bien, c’est noté.
          pronunciation: treh byan, seh noh-tay
          meaning: Very good, I’ve got that.
        - target: Désolé, il n’y en a plus.
          pronunciation: day-zoh-lay, eel nyahn nah plew
          meaning: Sorry, there’s none left.
    order-without-food:
      intent: order_without_food
      target: Sans {food}, s’il vous plaît.
      pronunciation: sahn {food}, seel voo pleh
      english: No {food}, please.
      slots: {food: left_out}
      responses:
        - target: Pas de problème.
          pronunciation: pah duh proh-blehm
          meaning: No problem.
        - target: Désolé, on ne peut pas modifier ce plat.
          pronunciation: day-zoh-lay, ohn nuh puh pah moh-dee-fyay suh plah
          meaning: Sorry, we can’t change this dish.
    order-meat-well-done:
      intent: order_meat_well_done
      target: Bien cuit, s’il vous plaît.
      pronunciation: byan kwee, seel voo pleh
      english: Well done, please.
      responses:
        - target: Bien cuit, c’est noté.
          pronunciation: byan kwee, seh noh-tay
          meaning: Well done, got it.
        - target: Le chef le conseille rosé.
          pronunciation: luh shehf luh kohn-sehy roh-zay
          meaning: The chef recommends it pink.
    order-meat-medium-rare:
      intent: order_meat_medium_rare
      target: Entre saignant et à point, s’il vous plaît.
      pronunciation: ahntr seh-nyahn ay ah pwan, seel voo pleh
      english: Medium rare, please.
      responses:
        - target: Très bien, rouge à cœur.
          pronunciation: treh byan, roozh ah kuhr
          meaning: Very good, red in the middle.
        - target: Et comme sauce ?
          pronunciation: ay kom sohs
          meaning: And which sauce would you like?
          answers:
            - target: Au poivre.
              pronunciation: oh pwahvr
              english: Pepper sauce.
            - target: Sans sauce, merci.
              pronunciation: sahn sohs, mehr-see
              english: No sauce, thanks.
    ask-plain-child-dish:
      intent: ask_plain_child_dish
      target: Vous pouvez faire quelque chose de simple pour mon enfant ?
      pronunciation: voo poo-vay fehr kehl-kuh shohz duh sanpl poor mohn nahn-fahn
      english: Could you make something plain for my child?
      responses:
        - target: Des pâtes au beurre, ça ira ?
          pronunciation: day paht oh buhr, sah ee-rah
          meaning: Will pasta with butter do?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Plutôt du riz, si possible.
              pronunciation: plew-toh dew ree, see poh-seebl
              english: Rice instead, if possible.
        - target: On a du jambon et de la purée.
          pronunciation: ohn nah dew zhahn-bohn ay duh lah pew-ray
          meaning: We have ham and mash.
    order-to-share:
      intent: order_to_share
      target: C’est pour partager.
      pronunciation: seh poor pahr-tah-zhay
      english: It’s to share.
      responses:
        - target: Je le mets au milieu.
          pronunciation: zhuh luh meh oh mee-lyuh
          meaning: I’ll put it in the middle.
        - target: C’est un plat par personne.
          pronunciation: seh tan plah pahr pehr-son
          meaning: It’s one dish per person.
  Special requests:
    ask-little-salt:
      intent: ask_little_salt
      target: Avec très peu de sel, s’il vous plaît.
      pronunciation: ah-vehk treh puh duh sehl, seel voo pleh
      english: With very little salt, please.
      responses:
        - target: Je le signale en cuisine.
          pronunciation: zhuh luh see-nyahl ahn kwee-zeen
          meaning: I’ll tell the kitchen.
        - target: Ce plat est déjà salé.
          pronunciation: suh plah eh day-zhah sah-lay
          meaning: This dish is already salted.
    ask-move-chair:
      intent: ask_move_chair
      target: Vous pouvez enlever cette chaise, s’il vous plaît ?
      pronunciation: voo poo-vay ahnl-vay seht shehz, seel voo pleh
      english: Could you take this chair away, please?
      responses:
        - target: Bien sûr, tout de suite.
          pronunciation: byan sewr, toot sweet
          meaning: Of course, right away.
        - target: Vous aurez plus de place à cette table.
          pronunciation: voo zoh-ray plews duh plahs ah seht tahbl
          meaning: You’ll have more room at this table.
    ask-dog-water:
      intent: ask_dog_water
      target: Je peux avoir de l’eau pour mon chien ?
      pronunciation: zhuh puh ah-vwahr duh loh poor mohn shyan
      english: Could I have some water for my dog?
      responses:
        - target: Je vous apporte une gamelle.
          pronunciation: zhuh voo zah-port ewn gah-mehl
          meaning: I’ll bring you a bowl.
        - target: Il y a une gamelle à l’entrée.
          pronunciation: eel yah ewn gah-mehl ah lahn-tray
          meaning: There’s a bowl by the entrance.
    order-plain-pasta:
      intent: order_plain_pasta
      target: Des pâtes ou du riz nature, sans sauce, s’il vous plaît.
      pronunciation: day paht oo dew ree nah-tewr, sahn sohs, seel voo pleh
      english: Plain pasta or rice, with no sauce, please.
      responses:
        - target: Avec un peu de beurre ?
          pronunciation: ah-vehk an puh duh buhr
          meaning: With a little butter?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, sans rien.
              pronunciation: nohn, sahn ryan
              english: No, with nothing on it.
        - target: On n’a ni pâtes ni riz, seulement des frites.
          pronunciation: ohn nah nee paht nee ree, suhl-mahn day freet
          meaning: We have no pasta or rice, only chips.
    ask-salad-instead:
      intent: ask_salad_instead
      target: Je peux avoir de la salade à la place de l’accompagnement ?
      pronunciation: zhuh puh ah-vwahr duh lah sah-lahd ah lah plahs duh lah-kohn-pah-nyuh-mahn
      english: Could I have salad instead of the side dish?
      responses:
        - target: Oui, pas de problème.
          pronunciation: wee, pah duh proh-blehm
          meaning: Yes, no problem.
        - target: Oui, mais il y a un supplément.
          pronunciation: wee, meh zeel yah an sew-play-mahn
          meaning: Yes, but it costs extra.
        - target: Non, on ne change pas les garnitures.
          pronunciation: nohn, ohn nuh shahnzh pah lay gahr-nee-tewr
          meaning: No, we don’t change the side dishes.
    ask-contains-sugar:
      intent: ask_contains_sugar
      target: Est-ce qu’il y a du sucre dedans ?
      pronunciation: ehs keel yah dew sewkr duh-dahn
      english: Is there sugar in this?
      responses:
        - target: Oui, il y en a.
          pronunciation: wee, eel yahn nah
          meaning: Yes, there is.
        - target: Il n’y a pas de sucre ajouté.
          pronunciation: eel nyah pah duh sewkr ah-zhoo-tay
          meaning: There’s no added sugar.
        - target: Je vais demander en cuisine.
          pronunciation: zhuh veh duh-mahn-day ahn kwee-zeen
          meaning: I’ll ask the kitchen.
  Drinks:
    tap-water:
      intent: ask_tap_water
      target: Une carafe d’eau, s’il vous plaît.
      pronunciation: ewn kah-rahf doh, seel voo pleh
      english: A jug of tap water, please.
      responses:
        - target: Tout de suite.
          pronunciation: toot sweet
          meaning: Right away.
        - target: On ne sert que des bouteilles.
          pronunciation: ohn nuh sehr kuh day boo-tehy
          meaning: We only serve bottles.
    still-or-sparkling:
      speakerRole: staff
      target: Plate ou gazeuse ?
      pronunciation: plaht oo gah-zuhz
      english: Still or sparkling?
      responses:
        - target: Gazeuse, s’il vous plaît.
          pronunciation: gah-zuhz, seel voo pleh
          meaning: Sparkling, please.
        - target: Une carafe d’eau, ça ira.
          pronunciation: ewn kah-rahf doh, sah ee-rah
          meaning: A jug of tap water will be fine.
    pairing:
      target: Quel vin irait bien avec ça ?
      pronunciation: kehl van ee-reh byan ah-vehk sah
      english: Which wine would go with this?
      responses:
        - target: Un rouge léger.
          pronunciation: an roozh lay-zhay
          meaning: A light red.
        - target: Au verre ou en bouteille ?
          pronunciation: oh vehr oo ahn boo-tehy
          meaning: By the glass or the bottle?
          answers:
            - target: Au verre.
              pronunciation: oh vehr
              english: By the glass.
            - target: Une bouteille.
              pronunciation: ewn boo-tehy
              english: A bottle.
    house-red:
      target: Un pichet de rouge, s’il vous plaît.
      pronunciation: an pee-sheh duh roozh, seel voo pleh
      english: A jug of house red, please.
      responses:
        - target: Un quart ou un demi ?
          pronunciation: an kahr oo an duh-mee
          meaning: A quarter of a litre or half a litre?
          answers:
            - target: Un quart, s’il vous plaît.
              pronunciation: an kahr, seel voo pleh
              english: A quarter, please.
            - target: Un demi-litre.
              pronunciation: an duh-mee leetr
              english: Half a litre.
        - target: On ne le fait qu’au verre.
          pronunciation: ohn nuh luh feh koh vehr
          meaning: We only do it by the glass.
    order-bottled-water:
      intent: order_bottled_water
      target: Une bouteille d’eau plate, s’il vous plaît.
      pronunciation: ewn boo-tehy doh plaht, seel voo pleh
      english: A bottle of still water, please.
      responses:
        - target: Un litre ou un demi ?
          pronunciation: an leetr oo an duh-mee
          meaning: A litre or a half?
          answers:
            - target: Un litre.
              pronunciation: an leetr
              english: A litre.
            - target: Un demi-litre.
              pronunciation: an duh-mee leetr
              english: Half a litre.
        - target: Je vous l’apporte.
          pronunciation: zhuh voo lah-port
          meaning: I’ll bring it.
  During the meal:
    bread:
      intent: ask_more_bread
      target: On peut avoir encore du pain ?
      pronunciation: ohn puh ah-vwahr ahn-kor dew pan
      english: Could we have more bread?
      responses:
        - target: Je vous en rapporte.
          pronunciation: zhuh voo zahn rah-port
          meaning: I’ll bring some more.
        - target: Oui, et de l’eau aussi ?
          pronunciation: wee, ay duh loh oh-see
          meaning: Yes, and water too?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    how-was-it:
      speakerRole: staff
      target: Ça a été ?
      pronunciation: sah ah ay-tay
      english: Was everything all right?
      responses:
        - target: C’était délicieux, merci.
          pronunciation: say-teh day-lee-syuh, mehr-see
          meaning: It was delicious, thank you.
        - target: C’était bon, mais un peu salé.
          pronunciation: say-teh bohn, meh an puh sah-lay
          meaning: It was good, but a little salty.
    desserts:
      target: On peut voir les desserts ?
      pronunciation: ohn puh vwahr lay day-sehr
      english: Can we see the desserts?
      responses:
        - target: Ils sont sur l’ardoise.
          pronunciation: eel sohn sewr lahr-dwahz
          meaning: They’re on the blackboard.
        - target: Un peu de fromage avant ?
          pronunciation: an puh duh froh-mahzh ah-vahn
          meaning: Some cheese first?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    gourmand:
      target: C’est quoi, le café gourmand ?
      pronunciation: seh kwah, luh kah-fay goor-mahn
      english: What is the café gourmand?
      responses:
        - target: Un café avec trois petits desserts.
          pronunciation: an kah-fay ah-vehk trwah puh-tee day-sehr
          meaning: A coffee with three mini desserts.
        - target: Un café servi avec des mignardises.
          pronunciation: an kah-fay sehr-vee ah-vehk day mee-nyahr-deez
          meaning: A coffee served with petits fours.
    leftovers:
      intent: ask_pack_leftovers
      target: Je peux emporter le reste ?
      pronunciation: zhuh puh ahn-por-tay luh rehst
      english: Can I take the rest away?
      responses:
        - target: Je vous le mets en boîte.
          pronunciation: zhuh voo luh meh ahn bwaht
          meaning: I’ll box it up.
        - target: Pas le tartare, c’est cru.
          pronunciation: pah luh tahr-tahr, seh krew
          meaning: Not the tartare, it’s raw.
    ask-cutlery:
      intent: ask_cutlery
      target: Je peux avoir un couteau et une fourchette ?
      pronunciation: zhuh puh ah-vwahr an koo-toh ay ewn foor-sheht
      english: Could I have a knife and fork?
      responses:
        - target: Je vous apporte ça.
          pronunciation: zhuh voo zah-port sah
          meaning: I’ll bring them.
        - target: Ils sont dans le pot, sur la table.
          pronunciation: eel sohn dahn luh poh, sewr lah tahbl
          meaning: They’re in the pot on the table.
    praise-food:
      intent: praise_food
      target: C’était délicieux !
      pronunciation: say-teh day-lee-syuh
      english: That was delicious!
      responses:
        - target: Merci, je le dirai au chef.
          pronunciation: mehr-see, zhuh luh dee-ray oh shehf
          meaning: Thank you, I’ll tell the chef.
        - target: Ça fait plaisir.
          pronunciation: sah feh pleh-zeer
          meaning: That’s nice to hear.
    apologise-for-mess:
      intent: apologise_for_mess
      target: Excusez-nous, on en a mis partout.
      pronunciation: ehks-kew-zay noo, ohn nahn nah mee pahr-too
      english: Sorry about the mess.
      responses:
        - target: Ce n’est rien, ça arrive.
          pronunciation: suh neh ryan, sah ah-reev
          meaning: Never mind, these things happen.
        - target: Laissez, je vais nettoyer.
          pronunciation: leh-say, zhuh veh neh-twah-yay
          meaning: Leave it, I’ll clean it up.
  Paying:
    bill:
      intent: ask_bill
      target: L’addition, s’il vous plaît.
      pronunciation: lah-dee-syohn, seel voo pleh
      english: The bill, please.
      responses:
        - target: Par carte ou en espèces ?
          pronunciation: pahr kahrt oo ahn nehs-pehs
          meaning: Card or cash?
          answers:
            - target: Par carte.
              pronunciation: pahr kahrt
              english: By card.
            - target: En espèces.
              pronunciation: ahn nehs-pehs
              english: In cash.
        - target: Vous réglez au comptoir.
          pronunciation: voo ray-glay oh kohn-twahr
          meaning: You pay at the counter.
    split:
      intent: ask_split_bill
      target: On peut payer séparément ?
      pronunciation: ohn puh pay-yay say-pah-ray-mahn
      english: Can we pay separately?
      responses:
        - target: Je divise en deux ?
          pronunciation: zhuh dee-veez ahn duh
          meaning: Shall I split it in half?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Divisez par {count}, s’il vous plaît.
              pronunciation: dee-vee-zay pahr {count}, seel voo pleh
              english: Split it {count} ways, please.
              slots: {count: group_size=3}
        - target: Dites-moi qui a pris quoi.
          pronunciation: deet mwah kee ah pree kwah
          meaning: Tell me who had what.
    tip:
      target: Je peux laisser un pourboire par carte ?
      pronunciation: zhuh puh leh-say an poor-bwahr pahr kahrt
      english: Can I leave a tip by card?
      responses:
        - target: Merci, j’ajoute combien ?
          pronunciation: mehr-see, zhah-zhoot kohn-byan
          meaning: Thank you, how much shall I add?
          answers:
            - target: Dix pour cent.
              pronunciation: dee poor sahn
              english: Ten per cent.
            - target: Arrondissez, s’il vous plaît.
              pronunciation: ah-rohn-dee-say, seel voo pleh
              english: Round it up, please.
        - target: Non, mais le service est compris.
          pronunciation: nohn, meh luh sehr-vees eh kohn-pree
          meaning: No, but service is included.
    ask-service-included:
      intent: ask_service_included
      target: Le service est compris ?
      pronunciation: luh sehr-vees eh kohn-pree
      english: Is service included?
      responses:
        - target: Oui, toujours.
          pronunciation: wee, too-zhoor
          meaning: Yes, always.
        - target: Oui, le pourboire est libre.
          pronunciation: wee, luh poor-bwahr eh leebr
          meaning: Yes, tipping is up to you.
  Problems:
    wrong-dish:
      intent: report_wrong_order
      target: Ce n’est pas ce que j’ai commandé.
      pronunciation: suh neh pah suh kuh zhay koh-mahn-day
      english: This isn’t what I ordered.
      responses:
        - target: Pardon, vous aviez pris quoi ?
          pronunciation: pahr-dohn, voo zah-vyay pree kwah
          meaning: Sorry, what did you order?
          answers:
            - target: '{dish}.'
              pronunciation: '{dish}'
              english: '{dish}.'
              slots: {dish: dish}
            - target: Je vous montre sur la carte.
              pronunciation: zhuh voo mohntr sewr lah kahrt
              english: I’ll show you on the menu.
        - target: Je me suis trompé de table.
          pronunciation: zhuh muh swee trohn-pay duh tahbl
          meaning: I got the wrong table.
    undercooked:
      target: Vous pouvez le cuire un peu plus ?
      pronunciation: voo poo-vay luh kweer an puh plews
      english: Could you cook it a little more?
      responses:
        - target: Je le ramène en cuisine.
          pronunciation: zhuh luh rah-mehn ahn kwee-zeen
          meaning: I’ll take it back to the kitchen.
        - target: Vous le voulez bien cuit ?
          pronunciation: voo luh voo-lay byan kwee
          meaning: Would you like it well done?
          answers:
            - target: Oui, bien cuit, s’il vous plaît.
              pronunciation: wee, byan kwee, seel voo pleh
              english: Yes, well done, please.
            - target: Non, un peu rosé, ça ira.
              pronunciation: nohn, an puh roh-zay, sah ee-rah
              english: No, a little pink is fine.
    still-waiting:
      intent: report_food_waiting
      target: On attend toujours nos plats.
      pronunciation: ohn nah-tahn too-zhoor noh plah
      english: We’re still waiting for our food.
      responses:
        - target: Ça arrive tout de suite.
          pronunciation: sah ah-reev toot sweet
          meaning: It’s just coming.
        - target: Je vais voir en cuisine.
          pronunciation: zhuh veh vwahr ahn kwee-zeen
          meaning: I’ll check with the kitchen.
    hurry:
      target: On doit partir dans une heure.
      pronunciation: ohn dwah pahr-teer dahn zewn uhr
      english: We have to leave in an hour.
      responses:
        - target: Prenez le plat du jour, c’est rapide.
          pronunciation: pruh-nay luh plah dew zhoor, seh rah-peed
          meaning: Have the special, it’s quick.
        - target: Ça risque d’être juste.
          pronunciation: sah reesk dehtr zhewst
          meaning: That might be tight.
    bill-error:
      intent: report_bill_error
      target: Je crois qu’il y a une erreur dans l’addition.
      pronunciation: zhuh krwah keel yah ewn eh-ruhr dahn lah-dee-syohn
      english: I think there’s a mistake in the bill.
      responses:
        - target: En effet, je corrige.
          pronunciation: ahn nay-feh, zhuh koh-reezh
          meaning: So there is, I’ll correct it.
        - target: C’est le supplément fromage.
          pronunciation: seh luh sew-play-mahn froh-mahzh
          meaning: That’s the extra charge for cheese.
    fork:
      target: Il me manque une fourchette.
      pronunciation: eel muh mahnk ewn foor-sheht
      english: I’m missing a fork.
      responses:
        - target: Pardon, la voilà.
          pronunciation: pahr-dohn, lah vwah-lah
          meaning: Sorry, here it is.
        - target: Les couverts sont dans le pot.
          pronunciation: lay koo-vehr sohn dahn luh poh
          meaning: The cutlery is in the pot.
    draught:
      target: Il y a un courant d’air, on peut se mettre ailleurs ?
      pronunciation: eel yah an koo-rahn dehr, ohn puh suh mehtr ah-yuhr
      english: There’s a draught. Can we sit somewhere else?
      responses:
        - target: Prenez la table du fond.
          pronunciation: pruh-nay lah tahbl dew fohn
          meaning: Take the table at the back.
        - target: Tout est pris, mais je ferme la porte.
          pronunciation: too teh pree, meh zhuh fehrm lah port
          meaning: Everything’s taken, but I’ll shut the door.
    report-undercooked:
      intent: report_undercooked
      target: Ce n’est pas cuit à l’intérieur.
      pronunciation: suh neh pah kwee ah lan-tay-ryuhr
      english: This isn’t cooked through.
      responses:
        - target: Pardon, on vous le refait.
          pronunciation: pahr-dohn, ohn voo luh ruh-feh
          meaning: Sorry, we’ll make it again.
        - target: Ça se sert rosé, mais on peut le recuire.
          pronunciation: sah suh sehr roh-zay, meh ohn puh luh ruh-kweer
          meaning: It’s served pink, but we can cook it more.
