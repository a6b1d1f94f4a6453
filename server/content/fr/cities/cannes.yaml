name: Cannes
countryCode: FR
position: [43.5528, 7.0174]
radiusKm: 8
venues:
  palais:
    name: Palais des Festivals
    kind: Landmark
    scenario: attraction
    position: [43.5508, 7.0178]
    matchRadiusM: 130
    note: >-
      The film festival’s home is a working conference centre, closed to the public during most events. The tourist office runs occasional
      tours. Ask there about “la visite du Palais”. To pose on “les marches”, the famous steps, stay outside any barriers and check with
      security.
    phrases:
      backstage:
        target: Il y a une visite des coulisses cette semaine ?
        pronunciation: eel yah ewn vee-zeet day koo-lees seht suh-mehn
        english: Is there a backstage tour this week?
        responses:
          - target: Demandez à l’office de tourisme.
            pronunciation: duh-mahn-day ah loh-fees duh too-reesm
            meaning: Ask at the tourist office.
          - target: Non, on monte un salon.
            pronunciation: nohn, ohn mohnt an sah-lohn
            meaning: No, we’re setting up a trade fair.
      steps:
        target: On peut se prendre en photo sur les marches ?
        pronunciation: ohn puh suh prahndr ahn foh-toh sewr lay mahrsh
        english: Can we take our picture on the steps?
        responses:
          - target: Oui, quand il n’y a pas de congrès.
            pronunciation: wee, kahn teel nyah pah duh kohn-greh
            meaning: Yes, when there’s no conference on.
          - target: Aujourd’hui, il faut un badge.
            pronunciation: oh-zhoor-dwee, eel foh tan bahdzh
            meaning: Today you need a pass.
      hands:
        target: Où sont les empreintes de mains des stars ?
        pronunciation: oo sohn lay zahn-prant duh man day stahr
        english: Where are the stars’ handprints?
        responses:
          - target: Tout autour du Palais.
            pronunciation: too toh-toor dew pah-leh
            meaning: All around the building.
          - target: Du côté du jardin.
            pronunciation: dew koh-tay dew zhahr-dan
            meaning: On the garden side.
      public:
        target: Le public peut voir des films pendant le Festival ?
        pronunciation: luh pew-bleek puh vwahr day feelm pahn-dahn luh fehs-tee-vahl
        english: Can the public see films during the festival?
        responses:
          - target: Oui, le soir, sur la plage.
            pronunciation: wee, luh swahr, sewr lah plahzh
            meaning: Yes, on the beach in the evening.
          - target: Ici, c’est sur invitation.
            pronunciation: ee-see, seh sewr an-vee-tah-syohn
            meaning: In here it’s by invitation.
      carpet:
        isSmallTalk: true
        target: Le tapis rouge est là toute l’année ?
        pronunciation: luh tah-pee roozh eh lah toot lah-nay
        english: Is the red carpet here all year?
        responses:
          - target: Souvent, mais pas toujours.
            pronunciation: soo-vahn, meh pah too-zhoor
            meaning: Often, but not always.
          - target: Celui du Festival, c’est en mai.
            pronunciation: suh-lwee dew fehs-tee-vahl, seh tahn meh
            meaning: The festival one is in May.
  explorations:
    name: Musée des Explorations du monde
    scenario: museum
    position: [43.55, 7.0103]
    matchRadiusM: 55
    note: >-
      The castle at the top of Le Suquet, the old town, holds objects brought back by nineteenth-century travellers. Locals still call it
      “la Castre”. Use that name for directions, and ask at the desk about “la tour” for the view over the bay.
    phrases:
      tower:
        target: La tour carrée est comprise dans l’entrée ?
        pronunciation: lah toor kah-ray eh kohn-preez dahn lahn-tray
        english: Is the square tower included?
        responses:
          - target: Oui, il y a cent neuf marches.
            pronunciation: wee, eel yah sahn nuhf mahrsh
            meaning: Yes, there are a hundred and nine steps.
          - target: Oui, mais elle ferme par grand vent.
            pronunciation: wee, meh ehl fehrm pahr grahn vahn
            meaning: Yes, but it closes in high wind.
      himalaya:
        target: Où sont les masques de l’Himalaya ?
        pronunciation: oo sohn lay mahsk duh lee-mah-lah-yah
        english: Where are the Himalayan masks?
        responses:
          - target: Dans les premières salles.
            pronunciation: dahn lay pruh-myehr sahl
            meaning: In the first rooms.
          - target: Juste avant l’Arctique.
            pronunciation: zhewst ah-vahn lahrk-teek
            meaning: Just before the Arctic.
      instruments:
        target: Les instruments du monde sont dans la chapelle ?
        pronunciation: lay zan-strew-mahn dew mohnd sohn dahn lah shah-pehl
        english: Are the world instruments in the chapel?
        responses:
          - target: Oui, la chapelle Sainte-Anne.
            pronunciation: wee, lah shah-pehl sant ahnn
            meaning: Yes, Saint Anne’s chapel.
          - target: Oui, ne manquez pas les tambours.
            pronunciation: wee, nuh mahn-kay pah lay tahn-boor
            meaning: Yes, don’t miss the drums.
      castre:
        isSmallTalk: true
        target: C’est bien l’ancien musée de la Castre ?
        pronunciation: seh byan lahn-syan mew-zay duh lah kahstr
        english: Is this the former Musée de la Castre?
        responses:
          - target: Oui, il a changé de nom.
            pronunciation: wee, eel ah shahn-zhay duh nohn
            meaning: Yes, it changed its name.
          - target: Oui, ce sont les mêmes collections.
            pronunciation: wee, suh sohn lay mehm koh-lehk-syohn
            meaning: Yes, the collections are the same.
  fort-royal:
    name: Fort Royal
    kind: Fortress
    scenario: museum
    position: [43.5232, 7.0452]
    matchRadiusM: 150
    note: >-
      The Man in the Iron Mask was held in this fort on Sainte-Marguerite island. Ask for “la cellule du Masque de fer”, and check the last
      boat back before you start. Do not smoke on the forest paths, where the fire risk is serious.
    phrases:
      mask:
        target: Où était enfermé le Masque de fer ?
        pronunciation: oo ay-teh ahn-fehr-may luh mahsk duh fehr
        english: Where was the Man in the Iron Mask held?
        responses:
          - target: Dans la cellule au bout du couloir.
            pronunciation: dahn lah seh-lewl oh boo dew koo-lwahr
            meaning: In the cell at the end of the corridor.
          - target: Ici, pendant onze ans.
            pronunciation: ee-see, pahn-dahn ohnz ahn
            meaning: Here, for eleven years.
      underwater:
        target: Où sont les statues sous-marines ?
        pronunciation: oo sohn lay stah-tew soo-mah-reen
        english: Where are the underwater statues?
        responses:
          - target: Sur la côte sud de l’île.
            pronunciation: sewr lah koht sewd duh leel
            meaning: Off the island’s south shore.
          - target: De l’autre côté, il faut un masque.
            pronunciation: duh lohtr koh-tay, eel foh tan mahsk
            meaning: On the other side. You need a mask.
      circuit:
        target: On a le temps de faire le tour de l’île avant le bateau ?
        pronunciation: ohn nah luh tahn duh fehr luh toor duh leel ah-vahn luh bah-toh
        english: Is there time to walk round the island before the boat?
        responses:
          - target: Il faut deux bonnes heures.
            pronunciation: eel foh duh bon zuhr
            meaning: It takes a good two hours.
          - target: Coupez par l’allée des Eucalyptus.
            pronunciation: koo-pay pahr lah-lay day zuh-kah-leep-tews
            meaning: Cut through by the eucalyptus avenue.
      identity:
        isSmallTalk: true
        target: On sait enfin qui était le prisonnier ?
        pronunciation: ohn seh ahn-fan kee ay-teh luh pree-zoh-nyay
        english: Do we know yet who the prisoner was?
        responses:
          - target: Sans doute un simple valet.
            pronunciation: sahn doot an sanpl vah-leh
            meaning: Probably just a valet.
          - target: Il y a des dizaines de théories.
            pronunciation: eel yah day dee-zehn duh tay-oh-ree
            meaning: There are dozens of theories.
  lerins:
    name: Abbaye de Lérins
    englishName: Lérins Abbey
    kind: Abbey
    scenario: place_of_worship
    position: [43.5063, 7.0472]
    matchRadiusM: 200
    note: >-
      Monks have lived on Saint-Honorat island since the fifth century, and they make wine. Dress modestly and keep silence near the abbey.
    phrases:
      office:
        target: On peut écouter les moines chanter ?
        pronunciation: ohn puh ay-koo-tay lay mwahnn shahn-tay
        english: Can we listen to the monks sing?
        responses:
          - target: Oui, les offices sont ouverts à tous.
            pronunciation: wee, lay zoh-fees sohn too-vehr ah toos
            meaning: Yes, the services are open to all.
          - target: Oui, entrez avant la cloche.
            pronunciation: wee, ahn-tray ah-vahn lah klosh
            meaning: Yes, come in before the bell.
      tower:
        target: Le monastère fortifié est ouvert ?
        pronunciation: luh moh-nahs-tehr for-tee-fyay eh too-vehr
        english: Is the fortified monastery open?
        responses:
          - target: Oui, au bord de l’eau.
            pronunciation: wee, oh bor duh loh
            meaning: Yes, down by the water.
          - target: Pas aujourd’hui, on le restaure.
            pronunciation: pah oh-zhoor-dwee, ohn luh rehs-tor
            meaning: Not today, it’s being restored.
      other-island:
        target: Un bateau relie Saint-Honorat à l’autre île ?
        pronunciation: an bah-toh ruh-lee san toh-noh-rah ah lohtr eel
        english: Is there a boat from Saint-Honorat to the other island?
        responses:
          - target: Non, il faut repasser par Cannes.
            pronunciation: nohn, eel foh ruh-pah-say pahr kahnn
            meaning: No, you have to go back via Cannes.
          - target: Non, ce sont deux compagnies.
            pronunciation: nohn, suh sohn duh kohn-pah-nyee
            meaning: No, they’re two different companies.
      wine:
        isSmallTalk: true
        target: Les frères font eux-mêmes ce vin ?
        pronunciation: lay frehr fohn uh mehm suh van
        english: Do the brothers make this wine themselves?
        responses:
          - target: Oui, avec le raisin de l’île.
            pronunciation: wee, ah-vehk luh reh-zan duh leel
            meaning: Yes, from the island’s grapes.
          - target: Oui, et des liqueurs aussi.
            pronunciation: wee, ay day lee-kuhr oh-see
            meaning: Yes, and liqueurs too.
  forville:
    name: Marché Forville
    scenario: market
    position: [43.5522, 7.0122]
    matchRadiusM: 65
    note: >-
      Cannes shops at this covered market below the old town. On Mondays it turns into a flea market. Look for “les producteurs”, the local
      growers, say “Bonjour” and ask for a basket before picking out any fruit.
    phrases:
      fishermen:
        target: Où sont les pêcheurs cannois ?
        pronunciation: oo sohn lay peh-shuhr kah-nwah
        english: Where are the Cannes fishermen?
        responses:
          - target: Aux étals du milieu.
            pronunciation: oh zay-tahl dew mee-lyuh
            meaning: At the middle stalls.
          - target: Ils ont déjà tout vendu.
            pronunciation: eel zohn day-zhah too vahn-dew
            meaning: They’ve already sold out.
      fritters:
        target: Une barquette de beignets de fleurs de courgette.
        pronunciation: ewn bahr-keht duh beh-nyeh duh fluhr duh koor-zheht
        english: A tray of courgette flower fritters.
        responses:
          - target: Ils sortent de l’huile.
            pronunciation: eel sort duh lweel
            meaning: They’re straight out of the pan.
          - target: J’ajoute de l’aubergine ?
            pronunciation: zhah-zhoot duh loh-behr-zheen
            meaning: Shall I add some aubergine?
      pan-bagnat:
        target: Un pan-bagnat, pour emporter aux îles.
        pronunciation: an pahn bah-nyah, poor ahn-por-tay oh zeel
        english: A pan bagnat roll, to take to the islands.
        responses:
          - target: Il sera encore meilleur à midi.
            pronunciation: eel suh-rah ahn-kor meh-yuhr ah mee-dee
            meaning: It’ll be even better by noon.
          - target: Je double le papier, ça coule.
            pronunciation: zhuh doobl luh pah-pyay, sah kool
            meaning: I’ll double-wrap it, it drips.
      roses:
        target: Cette confiture est aux roses de Grasse ?
        pronunciation: seht kohn-fee-tewr eh toh rohz duh grahs
        english: Is this jam made with Grasse roses?
        responses:
          - target: Oui, cueillies en mai.
            pronunciation: wee, kuh-yee ahn meh
            meaning: Yes, picked in May.
          - target: Celle-là est au jasmin.
            pronunciation: sehl lah eh toh zhahs-man
            meaning: That one is jasmine.
  carlton:
    name: Carlton Cannes
    scenario: hotel
    position: [43.5497, 7.0272]
    matchRadiusM: 75
    note: >-
      The twin-domed Carlton has presided over the Croisette since before the First World War. Tell the doorman “Nous venons prendre un
      verre” if you have come for a drink, and cover up beachwear. During the film festival expect checks at the door, and leave famous
      guests in peace.
    phrases:
      pontoon:
        target: Les transats du ponton sont réservés aux clients de l’hôtel ?
        pronunciation: lay trahn-zaht dew pohn-tohn sohn ray-zehr-vay oh klee-yahn duh loh-tehl
        english: Are the loungers on the jetty only for guests?
        responses:
          - target: Ils ont la priorité.
            pronunciation: eel zohn lah pree-yoh-ree-tay
            meaning: Guests have priority.
          - target: Non, mais il faut réserver.
            pronunciation: nohn, meh eel foh ray-zehr-vay
            meaning: No, but you need to book.
      festival:
        target: Peut-on boire un verre ici pendant le Festival ?
        pronunciation: puh tohn bwahr an vehr ee-see pahn-dahn luh fehs-tee-vahl
        english: Can we have a drink here during the festival?
        responses:
          - target: Avec une réservation seulement.
            pronunciation: ah-vehk ewn ray-zehr-vah-syohn suhl-mahn
            meaning: Only with a reservation.
          - target: C’est plus facile en matinée.
            pronunciation: seh plew fah-seel ahn mah-tee-nay
            meaning: It’s easier in the morning.
      hitchcock:
        isSmallTalk: true
        target: La Main au collet a été tourné ici ?
        pronunciation: lah man oh koh-leh ah ay-tay toor-nay ee-see
        english: Was To Catch a Thief filmed here?
        responses:
          - target: Oui, avec Grace Kelly.
            pronunciation: wee, ah-vehk grehs keh-lee
            meaning: Yes, with Grace Kelly.
          - target: Oui, et sur notre plage.
            pronunciation: wee, ay sewr notr plahzh
            meaning: Yes, and on our beach.
      domes:
        isSmallTalk: true
        target: Quelle est la légende des deux coupoles ?
        pronunciation: kehl eh lah lay-zhahnd day duh koo-pol
        english: What’s the story of the two domes?
        responses:
          - target: La poitrine d’une danseuse les aurait inspirées.
            pronunciation: lah pwah-treen dewn dahn-suhz lay zoh-reh an-spee-ray
            meaning: A dancer’s bosom supposedly inspired them.
          - target: C’est un hommage à la Belle Otero.
            pronunciation: seh tan noh-mahzh ah lah behl oh-tay-roh
            meaning: They’re a tribute to La Belle Otero.
  ceneri:
    name: Fromagerie Ceneri
    scenario: fromagerie
    position: [43.5526, 7.015]
    matchRadiusM: 35
    note: >-
      This family cheesemonger on pedestrian Rue Meynadier supplies the Riviera’s grand hotels. Say “Bonjour”, then say when you will eat
      the cheese and let the staff choose.
    phrases:
      truffle:
        target: Une part de votre brie à la truffe.
        pronunciation: ewn pahr duh votr bree ah lah trewf
        english: A slice of your truffled Brie.
        responses:
          - target: Il est garni ici même.
            pronunciation: eel eh gahr-nee ee-see mehm
            meaning: It’s filled right here.
          - target: Sortez-le une heure avant.
            pronunciation: sor-tay luh ewn uhr ah-vahn
            meaning: Take it out an hour before.
      hinterland:
        target: Vous avez des chèvres de l’arrière-pays ?
        pronunciation: voo zah-vay day shehvr duh lah-ryehr pay-ee
        english: Do you have goat’s cheeses from the hills inland?
        responses:
          - target: Oui, frais ou à la sarriette.
            pronunciation: wee, freh oo ah lah sah-ryeht
            meaning: Yes, fresh or with savory.
          - target: Peu en hiver, les chèvres se reposent.
            pronunciation: puh ahn nee-vehr, lay shehvr suh ruh-pohz
            meaning: Few in winter, the goats are resting.
      boat:
        target: Vous pouvez livrer un plateau de fromages au Vieux Port ?
        pronunciation: voo poo-vay lee-vray an plah-toh duh froh-mahzh oh vyuh por
        english: Can you deliver a cheeseboard to the Old Port?
        responses:
          - target: Quel est le nom du bateau ?
            pronunciation: kehl eh luh nohn dew bah-toh
            meaning: What’s the boat’s name?
          - target: Aujourd’hui, il faut venir le chercher.
            pronunciation: oh-zhoor-dwee, eel foh vuh-neer luh shehr-shay
            meaning: Today you’d have to collect it.
      rose:
        target: Lequel va avec un rosé de Provence ?
        pronunciation: luh-kehl vah ah-vehk an roh-zay duh proh-vahns
        english: Which goes with a Provence rosé?
        responses:
          - target: Une brousse bien fraîche.
            pronunciation: ewn broos byan frehsh
            meaning: A nice fresh brousse.
          - target: Un brebis corse aux herbes.
            pronunciation: an bruh-bee kors oh zehrb
            meaning: A Corsican sheep’s cheese with herbs.
  plage-mace:
    name: Plage Macé
    scenario: beach
    position: [43.5505, 7.0212]
    matchRadiusM: 100
    note: >-
      This public patch of sand lies between the festival hall and the private beaches of the Croisette. Bring your own towel, and ask
      before using a lounger next door.
    phrases:
      cinema:
        target: Le cinéma de la plage, c’est ici ce soir ?
        pronunciation: luh see-nay-mah duh lah plahzh, seh tee-see suh swahr
        english: Is the beach cinema here tonight?
        responses:
          - target: Oui, à la nuit tombée.
            pronunciation: wee, ah lah nwee tohn-bay
            meaning: Yes, at nightfall.
          - target: C’est pendant le Festival, en mai.
            pronunciation: seh pahn-dahn luh fehs-tee-vahl, ahn meh
            meaning: That’s during the festival in May.
      fireworks:
        target: On verra le feu d’artifice depuis le sable ?
        pronunciation: ohn veh-rah luh fuh dahr-tee-fees duh-pwee luh sahbl
        english: Will we see the fireworks from the sand?
        responses:
          - target: Oui, il est tiré dans la baie.
            pronunciation: wee, eel eh tee-ray dahn lah beh
            meaning: Yes, they’re set off in the bay.
          - target: Oui, venez tôt avec une serviette.
            pronunciation: wee, vuh-nay toh ah-vehk ewn sehr-vyeht
            meaning: Yes, come early with a towel.
      limit:
        target: Où commence la plage privée de l’hôtel ?
        pronunciation: oo koh-mahns lah plahzh pree-vay duh loh-tehl
        english: Where does the hotel’s private beach begin?
        responses:
          - target: Aux premiers parasols alignés.
            pronunciation: oh pruh-myay pah-rah-sol ah-lee-nyay
            meaning: At the first row of parasols.
          - target: Là, mais on peut longer l’eau.
            pronunciation: lah, meh ohn puh lohn-zhay loh
            meaning: There, but you can walk along the water.
      midi:
        target: Il y a plus de place aux plages du Midi ?
        pronunciation: eel yah plews duh plahs oh plahzh dew mee-dee
        english: Is there more room on the Midi beaches?
        responses:
          - target: Oui, de l’autre côté du port.
            pronunciation: wee, duh lohtr koh-tay dew por
            meaning: Yes, on the other side of the harbour.
          - target: Oui, marchez vers La Bocca.
            pronunciation: wee, mahr-shay vehr lah boh-kah
            meaning: Yes, walk towards La Bocca.
  gare:
    name: Gare de Cannes
    englishName: Cannes Station
    scenario: train_station
    position: [43.554, 7.0197]
    matchRadiusM: 130
    note: >-
      The station is a few streets behind the seafront. Ask for “le TER” for Antibes, Nice or the perfume town of Grasse, and buy before
      boarding. Check the final destination, since Grasse trains leave the coast line here.
    phrases:
      croisette:
        target: La Croisette, c’est tout droit en sortant ?
        pronunciation: lah krwah-zeht, seh too drwah ahn sor-tahn
        english: Is the Croisette straight ahead as I leave?
        responses:
          - target: Oui, à cinq minutes.
            pronunciation: wee, ah sank mee-newt
            meaning: Yes, five minutes away.
          - target: Oui, traversez la rue d’Antibes.
            pronunciation: wee, trah-vehr-say lah rew dahn-teeb
            meaning: Yes, cross Rue d’Antibes.
      grasse:
        target: À Grasse, la gare est près des parfumeries ?
        pronunciation: ah grahs, lah gahr eh preh day pahr-fewm-ree
        english: Is Grasse station near the perfumeries?
        responses:
          - target: Non, elle est en bas de la ville.
            pronunciation: nohn, ehl eh tahn bah duh lah veel
            meaning: No, it’s below the town.
          - target: Non, prenez le bus pour monter.
            pronunciation: nohn, pruh-nay luh bews poor mohn-tay
            meaning: No, take the bus up.
      tropez:
        target: Il y a un train pour Saint-Tropez ?
        pronunciation: eel yah an tran poor san troh-pay
        english: Is there a train to Saint-Tropez?
        responses:
          - target: Non, il faut prendre le car à Saint-Raphaël.
            pronunciation: nohn, eel foh prahndr luh kahr ah san rah-fah-ehl
            meaning: No, you have to catch the bus at Saint-Raphaël.
          - target: Non, mais l’été il y a un bateau.
            pronunciation: nohn, meh lay-tay eel yah an bah-toh
            meaning: No, but there’s a boat in summer.
      juan:
        target: Celui-ci s’arrête à Juan-les-Pins ?
        pronunciation: suh-lwee see sah-reht ah zhew-ahn lay pan
        english: Does this one stop at Juan-les-Pins?
        responses:
          - target: Oui, juste avant Antibes.
            pronunciation: wee, zhewst ah-vahn ahn-teeb
            meaning: Yes, just before Antibes.
          - target: Non, prenez l’omnibus.
            pronunciation: nohn, pruh-nay lom-nee-bews
            meaning: No, take the stopping train.
