name: Lille
countryCode: FR
position: [50.6365, 3.0635]
radiusKm: 13
venues:
  beaux-arts:
    name: Palais des Beaux-Arts de Lille
    englishName: Lille Palace of Fine Arts
    scenario: museum
    position: [50.6305, 3.0628]
    matchRadiusM: 90
    note: >-
      One of France’s richest museums is strong on Flemish painting. Ask for “les plans-reliefs” to find the models of fortified towns in
      the basement. They are kept in dim light to protect them, so leave the flash off.
    phrases:
      models:
        target: Où sont les plans-reliefs ?
        pronunciation: oo sohn lay plahn ruh-lyehf
        english: Where are the models of fortified towns?
        responses:
          - target: Au sous-sol.
            pronunciation: oh soo-sol
            meaning: In the basement.
          - target: En bas, après le Moyen Âge.
            pronunciation: ahn bah, ah-preh luh mwah-yeh nahzh
            meaning: Downstairs, past the Middle Ages.
      goya:
        target: Je cherche Les Vieilles de Goya.
        pronunciation: zhuh shehrsh lay vyehy duh goh-yah
        english: I’m looking for Goya’s Old Women.
        responses:
          - target: À l’étage, à côté des Jeunes.
            pronunciation: ah lay-tahzh, ah koh-tay day zhuhn
            meaning: Upstairs, next to The Young Women.
          - target: Avec la peinture espagnole.
            pronunciation: ah-vehk lah pan-tewr ehs-pah-nyol
            meaning: With the Spanish paintings.
      rubens:
        target: La Descente de croix de Rubens est exposée ?
        pronunciation: lah day-sahnt duh krwah duh rew-bans eh tehks-poh-zay
        english: Is Rubens’s Descent from the Cross on show?
        responses:
          - target: Oui, dans la galerie flamande.
            pronunciation: wee, dahn lah gahl-ree flah-mahnd
            meaning: Yes, in the Flemish gallery.
          - target: Oui, vous ne pouvez pas la rater.
            pronunciation: wee, voo nuh poo-vay pah lah rah-tay
            meaning: Yes, you can’t miss it.
      donatello:
        isSmallTalk: true
        target: Vous avez bien un marbre de Donatello ?
        pronunciation: voo zah-vay byan an mahrbr duh doh-nah-teh-loh
        english: You have a Donatello marble, don’t you?
        responses:
          - target: Oui, Le Festin d’Hérode.
            pronunciation: wee, luh fehs-tan day-rod
            meaning: Yes, The Feast of Herod.
          - target: Oui, un petit relief, très fin.
            pronunciation: wee, an puh-tee ruh-lyehf, treh fan
            meaning: Yes, a small, very fine relief.
  vieille-bourse:
    name: Vieille Bourse
    englishName: Old Stock Exchange
    kind: Book Market
    scenario: market
    position: [50.6371, 3.0641]
    matchRadiusM: 40
    note: >-
      Second-hand booksellers and chess players occupy the courtyard of the 1653 exchange in the afternoons. Leaf through gently, and ask
      before unwrapping anything.
    phrases:
      posters:
        target: Vous avez de vieilles affiches de Lille ?
        pronunciation: voo zah-vay duh vyehy zah-feesh duh leel
        english: Do you have old posters of Lille?
        responses:
          - target: Dans ce carton, regardez.
            pronunciation: dahn suh kahr-tohn, ruh-gahr-day
            meaning: In this box, have a look.
          - target: Seulement des reproductions.
            pronunciation: suhl-mahn day ruh-proh-dewk-syohn
            meaning: Only reproductions.
      chess:
        target: Je peux faire une partie d’échecs avec vous ?
        pronunciation: zhuh puh fehr ewn pahr-tee day-shehk ah-vehk voo
        english: May I have a game of chess with you?
        responses:
          - target: Asseyez-vous, prenez les blancs.
            pronunciation: ah-say-yay voo, pruh-nay lay blahn
            meaning: Sit down, you take white.
          - target: Après celle-ci.
            pronunciation: ah-preh sehl see
            meaning: After this one.
      tango:
        target: On danse le tango dans la cour ce dimanche ?
        pronunciation: ohn dahns luh tahn-goh dahn lah koor suh dee-mahnsh
        english: Is there tango in the courtyard this Sunday?
        responses:
          - target: Oui, le soir.
            pronunciation: wee, luh swahr
            meaning: Yes, in the evening.
          - target: C’est seulement l’été.
            pronunciation: seh suhl-mahn lay-tay
            meaning: That’s only in summer.
      edition:
        target: Cet Astérix est une première édition ?
        pronunciation: seht ahs-tay-reeks eh tewn pruh-myehr ay-dee-syohn
        english: Is this Asterix a first edition?
        responses:
          - target: Pas à ce prix-là !
            pronunciation: pah ah suh pree lah
            meaning: Not at that price!
          - target: Oui, mais le dos est abîmé.
            pronunciation: wee, meh luh doh eh tah-bee-may
            meaning: Yes, but the spine is damaged.
      braderie:
        target: Vous êtes là pendant la Braderie ?
        pronunciation: voo zeht lah pahn-dahn lah brah-dree
        english: Are you here during the Braderie street market?
        responses:
          - target: Toute la ville déballe, ce week-end-là !
            pronunciation: toot lah veel day-bahl, suh wee-kehnd lah
            meaning: The whole city sets up stall that weekend!
          - target: Oui, début septembre.
            pronunciation: wee, day-bew sehp-tahnbr
            meaning: Yes, in early September.
  hospice-comtesse:
    name: Musée de l’Hospice Comtesse
    scenario: museum
    position: [50.6412, 3.063]
    matchRadiusM: 55
    note: >-
      A countess of Flanders founded this hospital in 1237. Its rooms are furnished like a Flemish religious house. Ask for “la salle des
      malades”, the old ward, which may hold a separate exhibition, and keep your hands off the kitchen tiles.
    phrases:
      ward:
        target: La salle des malades est ouverte ?
        pronunciation: lah sahl day mah-lahd eh too-vehrt
        english: Is the old sick ward open?
        responses:
          - target: Oui, de l’autre côté de la cour.
            pronunciation: wee, duh lohtr koh-tay duh lah koor
            meaning: Yes, across the courtyard.
          - target: Seulement pendant les expositions.
            pronunciation: suhl-mahn pahn-dahn lay zehks-poh-zee-syohn
            meaning: Only during exhibitions.
      kitchen:
        target: Où est la cuisine aux carreaux bleus ?
        pronunciation: oo eh lah kwee-zeen oh kah-roh bluh
        english: Where’s the kitchen with the blue tiles?
        responses:
          - target: Au début, au rez-de-chaussée.
            pronunciation: oh day-bew, oh rayd-shoh-say
            meaning: At the start, on the ground floor.
          - target: Ici. Cherchez les jeux d’enfants dessus.
            pronunciation: ee-see, shehr-shay lay zhuh dahn-fahn duh-sew
            meaning: Here. Look for the children’s games on them.
      countess:
        isSmallTalk: true
        target: Qui était la comtesse ?
        pronunciation: kee ay-teh lah kohn-tehs
        english: Who was the countess?
        responses:
          - target: Jeanne de Flandre.
            pronunciation: zhahnn duh flahndr
            meaning: Joan of Flanders.
          - target: La fondatrice, son palais était ici.
            pronunciation: lah fohn-dah-trees, sohn pah-leh ay-teh tee-see
            meaning: The founder. Her palace stood here.
      herbs:
        isSmallTalk: true
        target: Les sœurs avaient un jardin de plantes médicinales ?
        pronunciation: lay suhr ah-veh tan zhahr-dan duh plahnt may-dee-see-nahl
        english: Did the nuns have a medicinal garden?
        responses:
          - target: Oui, on en a replanté un petit.
            pronunciation: wee, ohn nahn nah ruh-plahn-tay an puh-tee
            meaning: Yes, we’ve replanted a small one.
          - target: Oui, vous verrez aussi leur pharmacie.
            pronunciation: wee, voo veh-ray oh-see luhr fahr-mah-see
            meaning: Yes, and you’ll see their pharmacy too.
  de-gaulle:
    name: Maison natale Charles de Gaulle
    englishName: Birthplace of Charles de Gaulle
    scenario: museum
    position: [50.646, 3.0588]
    matchRadiusM: 40
    note: >-
      De Gaulle was born in his grandparents’ house in 1890. The rooms are small, so numbers are limited. Book ahead, ask for “la maison
      natale” and let one group leave a room before you enter. Staff call him simply “le Général”.
    phrases:
      next-entry:
        target: On peut visiter la maison natale sans réservation ?
        pronunciation: ohn puh vee-zee-tay lah meh-zohn nah-tahl sahn ray-zehr-vah-syohn
        english: Can we visit the birthplace without a booking?
        responses:
          - target: J’ai de la place dans une demi-heure.
            pronunciation: zhay duh lah plahs dahn zewn duh-mee uhr
            meaning: I have room in half an hour.
          - target: Pas ce matin, on attend des scolaires.
            pronunciation: pah suh mah-tan, ohn nah-tahn day skoh-lehr
            meaning: Not this morning. We’re expecting school groups.
      born:
        target: Dans quelle chambre est né le Général ?
        pronunciation: dahn kehl shahnbr eh nay luh zhay-nay-rahl
        english: Which room was the General born in?
        responses:
          - target: Au premier étage.
            pronunciation: oh pruh-myay ray-tahzh
            meaning: On the first floor.
          - target: Celle avec le berceau.
            pronunciation: sehl ah-vehk luh behr-soh
            meaning: The one with the cradle.
      robe:
        isSmallTalk: true
        target: C’est sa robe de baptême ?
        pronunciation: seh sah rob duh bah-tehm
        english: Is that his christening robe?
        responses:
          - target: Oui, la famille l’a gardée.
            pronunciation: wee, lah fah-meey lah gahr-day
            meaning: Yes, the family kept it.
          - target: Oui, il a été baptisé à côté.
            pronunciation: wee, eel ah ay-tay bah-tee-zay ah koh-tay
            meaning: Yes, he was christened nearby.
      childhood:
        isSmallTalk: true
        target: Il a grandi à Lille ?
        pronunciation: eel ah grahn-dee ah leel
        english: Did he grow up in Lille?
        responses:
          - target: Non, à Paris.
            pronunciation: nohn, ah pah-ree
            meaning: No, in Paris.
          - target: Il venait ici pour les vacances.
            pronunciation: eel vuh-neh ee-see poor lay vah-kahns
            meaning: He came here for the holidays.
      tulle:
        isSmallTalk: true
        target: Que fabriquait son grand-père ?
        pronunciation: kuh fah-bree-keh sohn grahn pehr
        english: What did his grandfather make?
        responses:
          - target: Du tulle, dans l’atelier de la cour.
            pronunciation: dew tewl, dahn lah-tuh-lyay duh lah koor
            meaning: Tulle, in the workshop in the yard.
          - target: Il était dans le textile, comme tout le Nord.
            pronunciation: eel ay-teh dahn luh tehks-teel, kom too luh nor
            meaning: He was in textiles, like the whole of the north.
  beffroi:
    name: Beffroi de l’Hôtel de Ville
    englishName: Lille Town Hall Belfry
    kind: Tower
    scenario: attraction
    position: [50.6307, 3.0698]
    matchRadiusM: 70
    note: >-
      The brick and concrete belfry of the town hall is over a hundred metres high. Book a time, and expect some stairs before the lift.
    phrases:
      lift:
        target: L’ascenseur du beffroi part d’en bas ?
        pronunciation: lah-sahn-suhr dew beh-frwah pahr dahn bah
        english: Does the belfry lift start from the ground?
        responses:
          - target: Non, il y a d’abord cent marches.
            pronunciation: nohn, eel yah dah-bor sahn mahrsh
            meaning: No, there are a hundred steps first.
          - target: Non, il part de l’accueil, plus haut.
            pronunciation: nohn, eel pahr duh lah-kuhy, plew oh
            meaning: No, from the desk higher up.
      belgium:
        isSmallTalk: true
        target: On voit la Belgique du sommet ?
        pronunciation: ohn vwah lah behl-zheek dew soh-meh
        english: Can you see Belgium from the top?
        responses:
          - target: Oui, et les terrils au sud.
            pronunciation: wee, ay lay teh-ree oh sewd
            meaning: Yes, and the slag heaps to the south.
          - target: Pas avec cette brume.
            pronunciation: pah ah-vehk seht brewm
            meaning: Not in this mist.
      giants:
        isSmallTalk: true
        target: Qui sont les deux géants au pied de la tour ?
        pronunciation: kee sohn lay duh zhay-ahn oh pyay duh lah toor
        english: Who are the two giants at the foot of the tower?
        responses:
          - target: Lydéric et Phinaert.
            pronunciation: lee-day-reek ay fee-nahr
            meaning: Lydéric and Phinaert.
          - target: Les héros de la légende de Lille.
            pronunciation: lay ay-roh duh lah lay-zhahnd duh leel
            meaning: The figures from Lille’s founding legend.
      other:
        isSmallTalk: true
        target: C’est le beffroi qu’on voit près de l’Opéra ?
        pronunciation: seh luh beh-frwah kohn vwah preh duh loh-pay-rah
        english: Is this the belfry you see near the opera house?
        responses:
          - target: Non, l’autre est à la chambre de commerce.
            pronunciation: nohn, lohtr eh tah lah shahnbr duh koh-mehrs
            meaning: No, that one is the chamber of commerce’s.
          - target: Non, le nôtre est plus haut.
            pronunciation: nohn, luh nohtr eh plew oh
            meaning: No, ours is taller.
  treille:
    name: Cathédrale Notre-Dame-de-la-Treille
    englishName: Lille Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [50.64, 3.0622]
    matchRadiusM: 60
    note: >-
      The cathedral was finished only in 1999. Its grey modern front glows orange from the inside. Locals call it “la Treille”. Walk well
      into the nave and turn round to see the glow, keeping your voice low for those at prayer.
    phrases:
      statue:
        target: Où est la statue de Notre-Dame de la Treille ?
        pronunciation: oo eh lah stah-tew duh notr dahm duh lah trehy
        english: Where is the statue of Our Lady of the Trellis?
        responses:
          - target: Dans la chapelle derrière le chœur.
            pronunciation: dahn lah shah-pehl deh-ryehr luh kuhr
            meaning: In the chapel behind the choir.
          - target: Au fond. L’ancienne a été volée.
            pronunciation: oh fohn, lahn-syehn ah ay-tay voh-lay
            meaning: At the far end. The old one was stolen.
      light:
        target: À quel moment le marbre s’illumine le mieux ?
        pronunciation: ah kehl moh-mahn luh mahrbr see-lew-meen luh myuh
        english: When does the marble glow best?
        responses:
          - target: L’après-midi, au soleil.
            pronunciation: lah-preh mee-dee, oh soh-lehy
            meaning: On a sunny afternoon.
          - target: Revenez en fin de journée.
            pronunciation: ruh-vuh-nay ahn fan duh zhoor-nay
            meaning: Come back late in the day.
      marble:
        isSmallTalk: true
        target: La façade est vraiment translucide ?
        pronunciation: lah fah-sahd eh vreh-mahn trahns-lew-seed
        english: Is the front really translucent?
        responses:
          - target: Oui, entrez et retournez-vous.
            pronunciation: wee, ahn-tray ay ruh-toor-nay voo
            meaning: Yes, go in and turn round.
          - target: Oui, c’est du marbre très fin.
            pronunciation: wee, seh dew mahrbr treh fan
            meaning: Yes, it’s very thin marble.
      rose:
        isSmallTalk: true
        target: Il y a un astronaute dans la rosace ?
        pronunciation: eel yah an nahs-troh-noht dahn lah roh-zahs
        english: Is there an astronaut in the rose window?
        responses:
          - target: Oui, cherchez bien.
            pronunciation: wee, shehr-shay byan
            meaning: Yes, look carefully.
          - target: Oui, elle est très moderne.
            pronunciation: wee, ehl eh treh moh-dehrn
            meaning: Yes, it’s very modern.
  la-piscine:
    name: La Piscine
    scenario: museum
    position: [50.6928, 3.1672]
    matchRadiusM: 80
    note: >-
      Roubaix’s Art Deco swimming baths are now an art museum, with statues along the water. Say “le musée La Piscine” when asking the way,
      or you may be sent for a swim. Ask for “le grand bassin”, and keep children back from the water and the statues.
    phrases:
      cubicles:
        target: On peut entrer dans les anciennes cabines ?
        pronunciation: ohn puh ahn-tray dahn lay zahn-syehn kah-been
        english: Can we go into the old changing cubicles?
        responses:
          - target: Certaines servent de vitrines.
            pronunciation: sehr-tehn sehrv duh vee-treen
            meaning: Some are used as display cases.
          - target: Oui, montez à la galerie.
            pronunciation: wee, mohn-tay ah lah gahl-ree
            meaning: Yes, go up to the gallery.
      claudel:
        target: Où est La Petite Châtelaine de Camille Claudel ?
        pronunciation: oo eh lah puh-teet shaht-lehn duh kah-meey kloh-dehl
        english: Where is Camille Claudel’s Petite Châtelaine?
        responses:
          - target: Dans la salle Claudel.
            pronunciation: dahn lah sahl kloh-dehl
            meaning: In the Claudel room.
          - target: Par là, le buste en marbre.
            pronunciation: pahr lah, luh bewst ahn mahrbr
            meaning: That way, the marble bust.
      fabrics:
        target: Les tissus de Roubaix sont exposés ?
        pronunciation: lay tee-sew duh roo-beh sohn tehks-poh-zay
        english: Are the Roubaix fabrics on display?
        responses:
          - target: Oui, à l’étage, par roulement.
            pronunciation: wee, ah lay-tahzh, pahr rool-mahn
            meaning: Yes, upstairs, in rotation.
          - target: Oui, ouvrez les tiroirs.
            pronunciation: wee, oo-vray lay tee-rwahr
            meaning: Yes, open the drawers.
      sounds:
        isSmallTalk: true
        target: On entend des cris de baigneurs, non ?
        pronunciation: ohn nahn-tahn day kree duh beh-nyuhr, nohn
        english: Can I hear swimmers shouting?
        responses:
          - target: Oui, c’est un enregistrement.
            pronunciation: wee, seh tan nahn-ruh-zhees-truh-mahn
            meaning: Yes, it’s a recording.
          - target: Oui, en souvenir de la piscine.
            pronunciation: wee, ahn soov-neer duh lah pee-seen
            meaning: Yes, in memory of the baths.
  meert:
    name: Méert
    scenario: bakery
    position: [50.6377, 3.0613]
    matchRadiusM: 35
    note: >-
      This ornate confectioner’s is famous for thin, soft waffles filled with vanilla. The shop and the tea room have separate queues. Tell
      staff “à emporter” to take away or “pour le salon” to sit, and ask for “une gaufre à la vanille”.
    phrases:
      waffles:
        target: Un paquet de six gaufres à la vanille.
        pronunciation: an pah-keh duh see gohfr ah lah vah-neey
        english: A packet of six vanilla waffles.
        responses:
          - target: Elles se gardent une dizaine de jours.
            pronunciation: ehl suh gahrd ewn dee-zehn duh zhoor
            meaning: They keep for about ten days.
          - target: Et une à manger tout de suite ?
            pronunciation: ay ewn ah mahn-zhay toot sweet
            meaning: And one to eat now?
      warm:
        target: Ces gaufres se réchauffent ?
        pronunciation: say gohfr suh ray-shohf
        english: Do you warm these waffles up?
        responses:
          - target: Surtout pas, ça fondrait.
            pronunciation: sewr-too pah, sah fohn-dreh
            meaning: Certainly not, they’d melt.
          - target: Non, elles se mangent telles quelles.
            pronunciation: nohn, ehl suh mahnzh tehl kehl
            meaning: No, you eat them as they are.
      flavour:
        target: Quel est le parfum de gaufre du moment ?
        pronunciation: kehl eh luh pahr-fan duh gohfr dew moh-mahn
        english: What’s the current special waffle flavour?
        responses:
          - target: Pistache et griotte.
            pronunciation: pees-tahsh ay gree-yot
            meaning: Pistachio and sour cherry.
          - target: En ce moment, c’est spéculoos.
            pronunciation: ahn suh moh-mahn, seh spay-kew-lohs
            meaning: At the moment it’s speculoos.
      de-gaulle:
        isSmallTalk: true
        target: C’étaient les préférées du général de Gaulle ?
        pronunciation: say-teh lay pray-fay-ray dew zhay-nay-rahl duh gohl
        english: Were they General de Gaulle’s favourite?
        responses:
          - target: Oui, depuis l’enfance.
            pronunciation: wee, duh-pwee lahn-fahns
            meaning: Yes, from childhood.
          - target: Il s’en faisait livrer à l’Élysée.
            pronunciation: eel sahn fuh-zeh lee-vray ah lay-lee-zay
            meaning: He had them sent to the Élysée.
  merveilleux:
    name: Aux Merveilleux de Fred
    scenario: bakery
    position: [50.6412, 3.062]
    matchRadiusM: 30
    note: >-
      Meringue and cream cakes are rolled in chocolate shavings in the window. Each flavour has its own name, so point if in doubt.
    phrases:
      classic:
        target: Un merveilleux individuel au chocolat noir.
        pronunciation: an mehr-veh-yuh an-dee-vee-dew-ehl oh shoh-koh-lah nwahr
        english: An individual dark chocolate merveilleux.
        responses:
          - target: Avec une cuillère ?
            pronunciation: ah-vehk ewn kwee-yehr
            meaning: With a spoon?
          - target: Tenez la boîte bien droite.
            pronunciation: tuh-nay lah bwaht byan drwaht
            meaning: Keep the box level.
      incroyable:
        target: L’incroyable, il est à quoi ?
        pronunciation: lan-krwah-yahbl, eel eh tah kwah
        english: What flavour is the incroyable?
        responses:
          - target: Spéculoos et chocolat blanc.
            pronunciation: spay-kew-lohs ay shoh-koh-lah blahn
            meaning: Speculoos and white chocolate.
          - target: Au spéculoos. Au café, c’est l’impensable.
            pronunciation: oh spay-kew-lohs, oh kah-fay, seh lan-pahn-sahbl
            meaning: Speculoos. The coffee one is the impensable.
      minis:
        target: Une boîte de minis, un de chaque parfum.
        pronunciation: ewn bwaht duh mee-nee, an duh shahk pahr-fan
        english: A box of minis, one of each flavour.
        responses:
          - target: Ça vous en fait six.
            pronunciation: sah voo zahn feh sees
            meaning: That makes six.
          - target: Sortez-les dix minutes avant.
            pronunciation: sor-tay lay dee mee-newt ah-vahn
            meaning: Take them out ten minutes before eating.
      cramique:
        target: Le cramique est encore chaud ?
        pronunciation: luh krah-meek eh tahn-kor shoh
        english: Is the cramique brioche still warm?
        responses:
          - target: Celui aux raisins, oui.
            pronunciation: suh-lwee oh reh-zan, wee
            meaning: The raisin one is.
          - target: Celui au sucre sort bientôt.
            pronunciation: suh-lwee oh sewkr sor byan-toh
            meaning: The sugar one will be out soon.
  chez-la-vieille:
    name: Estaminet Chez la Vieille
    scenario: restaurant
    position: [50.6418, 3.0665]
    matchRadiusM: 35
    note: >-
      An estaminet is a Flemish tavern, hung with hops and old kitchenware. The cooking relies on beer and strong Maroilles cheese. Book
      ahead, expect close tables, and ask for “le potch” if you cannot pronounce potjevleesch, cold meats in jelly.
    phrases:
      carbonnade:
        target: Une carbonnade flamande, avec des frites.
        pronunciation: ewn kahr-boh-nahd flah-mahnd, ah-vehk day freet
        english: A Flemish beef and beer stew, with chips.
        responses:
          - target: C’est un peu sucré, au pain d’épices.
            pronunciation: seh tan puh sew-kray, oh pan day-pees
            meaning: It’s slightly sweet, made with gingerbread.
          - target: Une ambrée avec ça ?
            pronunciation: ewn ahn-bray ah-vehk sah
            meaning: An amber beer with that?
      potjevleesch:
        target: Le potjevleesch se mange froid ?
        pronunciation: luh pot-yuh-vlehsh suh mahnzh frwah
        english: Is potjevleesch eaten cold?
        responses:
          - target: Oui, avec des frites bien chaudes.
            pronunciation: wee, ah-vehk day freet byan shohd
            meaning: Yes, with piping hot chips.
          - target: Oui, ce sont des viandes en gelée.
            pronunciation: wee, suh sohn day vyahnd ahn zhuh-lay
            meaning: Yes, it’s meats in jelly.
      maroilles:
        target: La tarte au maroilles est très forte ?
        pronunciation: lah tahrt oh mah-rwahl eh treh fort
        english: Is the Maroilles tart very strong?
        responses:
          - target: Au nez, oui. En bouche, ça va.
            pronunciation: oh nay, wee, ahn boosh, sah vah
            meaning: On the nose, yes. The taste is fine.
          - target: Prenez-en une pour deux.
            pronunciation: pruh-nay zahn ewn poor duh
            meaning: Have one between two.
      chicory:
        target: Vous avez un dessert à la chicorée ?
        pronunciation: voo zah-vay an day-sehr ah lah shee-koh-ray
        english: Do you have a chicory dessert?
        responses:
          - target: Oui, la crème brûlée.
            pronunciation: wee, lah krehm brew-lay
            meaning: Yes, the crème brûlée.
          - target: Ce soir, c’est tarte au sucre.
            pronunciation: suh swahr, seh tahrt oh sewkr
            meaning: Tonight it’s sugar tart.
  wazemmes:
    name: Marché de Wazemmes
    scenario: market
    position: [50.6266, 3.0495]
    matchRadiusM: 130
    note: >-
      On Sunday mornings this market spreads for streets around its brick hall, mixing Flemish and North African stalls. Keep your purse
      zipped away.
    phrases:
      mimolette:
        target: Un morceau de mimolette extra-vieille.
        pronunciation: an mor-soh duh mee-moh-leht ehks-trah vyehy
        english: A piece of extra-mature Mimolette.
        responses:
          - target: Elle est cassante, c’est normal.
            pronunciation: ehl eh kah-sahnt, seh nor-mahl
            meaning: It’s brittle, that’s normal.
          - target: La vraie boule de Lille !
            pronunciation: lah vreh bool duh leel
            meaning: The real Lille cheese!
      chicons:
        target: Un kilo de chicons de pleine terre.
        pronunciation: an kee-loh duh shee-kohn duh plehn tehr
        english: A kilo of soil-grown chicory.
        responses:
          - target: Vous parlez comme chez nous !
            pronunciation: voo pahr-lay kom shay noo
            meaning: You talk like a local!
          - target: Les petits sont moins amers.
            pronunciation: lay puh-tee sohn mwan zah-mehr
            meaning: The small ones are less bitter.
      pancake:
        target: Une crêpe marocaine au miel, s’il vous plaît.
        pronunciation: ewn krehp mah-roh-kehn oh myehl, seel voo pleh
        english: A Moroccan pancake with honey, please.
        responses:
          - target: Je vous la roule ?
            pronunciation: zhuh voo lah rool
            meaning: Shall I roll it up?
          - target: Un thé à la menthe avec ?
            pronunciation: an tay ah lah mahnt ah-vehk
            meaning: A mint tea with it?
      garlic:
        target: Cette tresse, c’est de l’ail fumé d’Arleux ?
        pronunciation: seht trehs, seh duh lahy few-may dahr-luh
        english: Is that plait Arleux smoked garlic?
        responses:
          - target: Oui, il se garde des mois.
            pronunciation: wee, eel suh gahrd day mwah
            meaning: Yes, it keeps for months.
          - target: Oui, je le vends aussi à la tête.
            pronunciation: wee, zhuh luh vahn oh-see ah lah teht
            meaning: Yes, I sell single bulbs too.
  lille-flandres:
    name: Gare de Lille-Flandres
    scenario: train_station
    position: [50.6364, 3.071]
    matchRadiusM: 160
    note: >-
      The older of Lille’s two stations handles regional trains and many to Paris. Check your ticket, since Lille-Europe is a separate
      station up the road.
    phrases:
      europe:
        answerInput: number
        target: Lille-Europe est à combien de minutes à pied ?
        pronunciation: leel uh-rop eh tah kohn-byan duh mee-newt ah pyay
        english: How many minutes’ walk is Lille-Europe?
        responses:
          - target: Moins de dix.
            pronunciation: mwan duh dees
            meaning: Less than ten.
          - target: Sept ou huit, longez le centre commercial.
            pronunciation: seht oo weet, lohn-zhay luh sahntr koh-mehr-syahl
            meaning: Seven or eight, past the shopping centre.
      bruges:
        target: Pour Bruges, je change à Courtrai ?
        pronunciation: poor brewzh, zhuh shahnzh ah koor-treh
        english: For Bruges, do I change at Kortrijk?
        responses:
          - target: Oui, un seul changement.
            pronunciation: wee, an suhl shahnzh-mahn
            meaning: Yes, just the one change.
          - target: Oui, là-bas c’est écrit en flamand.
            pronunciation: wee, lah bah seh tay-kree ahn flah-mahn
            meaning: Yes. The signs there are in Flemish.
      lens:
        target: Un billet pour Lens, pour voir le Louvre.
        pronunciation: an bee-yeh poor lahns, poor vwahr luh loovr
        english: A ticket to Lens, to see the Louvre there.
        responses:
          - target: Attention, il ferme le mardi.
            pronunciation: ah-tahn-syohn, eel fehrm luh mahr-dee
            meaning: Careful, it’s closed on Tuesdays.
          - target: Comptez quarante minutes.
            pronunciation: kohn-tay kah-rahnt mee-newt
            meaning: Allow forty minutes.
      roubaix:
        target: Le métro pour Roubaix, c’est la ligne rouge ?
        pronunciation: luh may-troh poor roo-beh, seh lah leeny roozh
        english: Is the metro to Roubaix the red line?
        responses:
          - target: Oui, la ligne deux.
            pronunciation: wee, lah leeny duh
            meaning: Yes, line two.
          - target: Oui, le tram y va aussi.
            pronunciation: wee, luh trahm ee vah oh-see
            meaning: Yes, the tram goes there too.
  lille-europe:
    name: Gare de Lille-Europe
    scenario: train_station
    position: [50.6391, 3.0757]
    matchRadiusM: 170
    note: >-
      High-speed trains pass through this draughty modern station and stop only briefly. London passengers clear both borders before
      boarding. Ask for “l’embarquement Eurostar” with your passport ready. For other trains, find your coach’s letter on the platform
      display and wait there.
    phrases:
      london:
        answerInput: time
        target: Le contrôle pour Londres ferme quand ?
        pronunciation: luh kohn-trohl poor lohndr fehrm kahn
        english: When do the checks for London close?
        responses:
          - target: Une demi-heure avant le départ.
            pronunciation: ewn duh-mee uhr ah-vahn luh day-pahr
            meaning: Half an hour before departure.
          - target: Bientôt, allez-y tout de suite.
            pronunciation: byan-toh, ah-lay zee toot sweet
            meaning: Soon, go straight away.
      disney:
        target: Il y a un direct pour Marne-la-Vallée ?
        pronunciation: eel yah an dee-rehkt poor mahrn lah vah-lay
        english: Is there a direct train to Marne-la-Vallée?
        responses:
          - target: Oui, il passe par Roissy.
            pronunciation: wee, eel pahs pahr rwah-see
            meaning: Yes, it goes via the airport.
          - target: Le prochain part de Lille-Flandres.
            pronunciation: luh proh-shan pahr duh leel flahndr
            meaning: The next leaves from Lille-Flandres.
      warm:
        target: Où est-ce que je peux attendre à l’abri des courants d’air ?
        pronunciation: oo ehs kuh zhuh puh ah-tahndr ah lah-bree day koo-rahn dehr
        english: Where can I wait out of the draught?
        responses:
          - target: Dans la salle vitrée.
            pronunciation: dahn lah sahl vee-tray
            meaning: In the glass waiting room.
          - target: Au centre commercial, en face.
            pronunciation: oh sahntr koh-mehr-syahl, ahn fahs
            meaning: In the shopping centre opposite.
      calais:
        target: Ce train dessert Calais-Ville ou Fréthun ?
        pronunciation: suh tran day-sehr kah-leh veel oo fray-tan
        english: Does this train serve Calais town or Fréthun?
        responses:
          - target: Fréthun seulement.
            pronunciation: fray-tan suhl-mahn
            meaning: Only Fréthun.
          - target: Pour le ferry, il vous faut Calais-Ville.
            pronunciation: poor luh feh-ree, eel voo foh kah-leh veel
            meaning: For the ferry you need Calais-Ville.
