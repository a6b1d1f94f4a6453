name: Versailles
countryCode: FR
position: [48.8049, 2.1204]
radiusKm: 5
venues:
  chateau:
    name: Château de Versailles
    englishName: Palace of Versailles
    kind: Palace
    scenario: museum
    position: [48.8047, 2.1215]
    matchRadiusM: 330
    note: >-
      Book a timed ticket and wear shoes that can cope with cobbles. The gardens need their own ticket on days when the fountains or music
      play. The estate is far too big to cover quickly.
    phrases:
      mirrors:
        target: La galerie des Glaces est encore loin ?
        pronunciation: lah gahl-ree day glahs eh tahn-kor lwan
        english: Is the Hall of Mirrors much further?
        responses:
          - target: Après le salon de la Guerre.
            pronunciation: ah-preh luh sah-lohn duh lah gehr
            meaning: After the War Room.
          - target: Suivez le sens de la visite.
            pronunciation: swee-vay luh sahns duh lah vee-zeet
            meaning: Just follow the route.
      fountains:
        target: Les fontaines sont en eau aujourd’hui ?
        pronunciation: lay fohn-tehn sohn tahn noh oh-zhoor-dwee
        english: Are the fountains playing today?
        responses:
          - target: Oui, ce sont les Grandes Eaux.
            pronunciation: wee, suh sohn lay grahnd zoh
            meaning: Yes, it’s a fountain show day.
          - target: Non, seulement la musique.
            pronunciation: nohn, suhl-mahn lah mew-zeek
            meaning: No, only the music.
      train:
        target: Où prend-on le petit train pour Trianon ?
        pronunciation: oo prahn tohn luh puh-tee tran poor tree-yah-nohn
        english: Where do we catch the little train to Trianon?
        responses:
          - target: Sur la terrasse nord.
            pronunciation: sewr lah teh-rahs nor
            meaning: On the north terrace.
          - target: Côté jardins. À pied, c’est une demi-heure.
            pronunciation: koh-tay zhahr-dan, ah pyay, seh tewn duh-mee uhr
            meaning: On the garden side. It’s half an hour on foot.
      private:
        target: Comment voir les appartements privés du roi ?
        pronunciation: koh-mahn vwahr lay zah-pahr-tuh-mahn pree-vay dew rwah
        english: How can we see the king’s private apartments?
        responses:
          - target: En visite guidée uniquement.
            pronunciation: ahn vee-zeet gee-day ew-neek-mahn
            meaning: Only on a guided tour.
          - target: Voyez s’il reste des places, dans l’aile des Ministres.
            pronunciation: vwah-yay seel rehst day plahs, dahn lehl day mee-neestr
            meaning: See if there are places, in the Ministers’ Wing.
      canal:
        target: On peut ramer sur le Grand Canal ?
        pronunciation: ohn puh rah-may sewr luh grahn kah-nahl
        english: Can we go rowing on the Grand Canal?
        responses:
          - target: Oui, les barques sont en bas.
            pronunciation: wee, lay bahrk sohn tahn bah
            meaning: Yes, the boats are at the bottom.
          - target: Pas en hiver.
            pronunciation: pah ahn nee-vehr
            meaning: Not in winter.
      queen:
        isSmallTalk: true
        target: Par où la reine s’est-elle enfuie ?
        pronunciation: pahr oo lah rehn seh tehl ahn-fwee
        english: Which way did the queen escape?
        responses:
          - target: Par la petite porte, près du lit.
            pronunciation: pahr lah puh-teet port, preh dew lee
            meaning: Through the little door by the bed.
          - target: Par là, la porte est cachée dans la tenture.
            pronunciation: pahr lah, lah port eh kah-shay dahn lah tahn-tewr
            meaning: That way. The door is hidden in the wall hanging.
  grand-trianon:
    name: Grand Trianon
    kind: Palace
    scenario: museum
    position: [48.8146, 2.1048]
    matchRadiusM: 130
    note: >-
      Louis XIV built this pink marble retreat to escape his own court. It usually opens later in the day than the main palace. Check that
      your ticket includes “le domaine de Trianon”, and ask for “le petit train” if the walk back is too much.
    phrases:
      passport:
        target: Mon billet pour le château est valable à Trianon ?
        pronunciation: mohn bee-yeh poor luh shah-toh eh vah-lahbl ah tree-yah-nohn
        english: Is my palace ticket valid for Trianon?
        responses:
          - target: Oui, c’est un Passeport.
            pronunciation: wee, seh tan pahs-por
            meaning: Yes, it’s the full estate ticket.
          - target: Non, il faut un supplément.
            pronunciation: nohn, eel foh tan sew-play-mahn
            meaning: No, there’s an extra charge.
      petit:
        target: On rejoint le Petit Trianon par les jardins ?
        pronunciation: ohn ruh-zhwan luh puh-tee tree-yah-nohn pahr lay zhahr-dan
        english: Can we reach the Petit Trianon through the gardens?
        responses:
          - target: Oui, par le petit pont.
            pronunciation: wee, pahr luh puh-tee pohn
            meaning: Yes, over the little bridge.
          - target: Oui, en dix minutes de marche.
            pronunciation: wee, ahn dee mee-newt duh mahrsh
            meaning: Yes, it’s a ten-minute walk.
      napoleon:
        isSmallTalk: true
        target: Ces meubles sont ceux de Napoléon ?
        pronunciation: say muhbl sohn suh duh nah-poh-lay-ohn
        english: Is this Napoleon’s furniture?
        responses:
          - target: Oui, il a tout remeublé.
            pronunciation: wee, eel ah too ruh-muh-blay
            meaning: Yes, he refurnished it all.
          - target: Pour la plupart, oui.
            pronunciation: poor lah plew-pahr, wee
            meaning: Most of it, yes.
      malachite:
        isSmallTalk: true
        target: Quelle est cette pierre verte ?
        pronunciation: kehl eh seht pyehr vehrt
        english: What is this green stone?
        responses:
          - target: De la malachite.
            pronunciation: duh lah mah-lah-keet
            meaning: Malachite.
          - target: Un cadeau du tsar Alexandre.
            pronunciation: an kah-doh dew tsahr ah-lehk-sahndr
            meaning: A gift from Tsar Alexander.
  petit-trianon:
    name: Petit Trianon
    kind: Palace
    scenario: museum
    position: [48.8157, 2.1097]
    matchRadiusM: 130
    note: >-
      This was Marie Antoinette’s private house. Her make-believe village lies beyond the English garden. Ask for “le Hameau”, keep your
      ticket with you, and do not feed the farm animals. The rooms are small, so wear rucksacks in front.
    phrases:
      hamlet-ticket:
        target: Ce billet est valable aussi pour le Hameau ?
        pronunciation: suh bee-yeh eh vah-lahbl oh-see poor luh ah-moh
        english: Is this ticket valid for the Hamlet too?
        responses:
          - target: Oui, pour tout le domaine de Trianon.
            pronunciation: wee, poor too luh doh-mehn duh tree-yah-nohn
            meaning: Yes, for the whole Trianon estate.
          - target: Pour l’extérieur, oui. L’intérieur, c’est avec un guide.
            pronunciation: poor lehks-tay-ryuhr, wee, lan-tay-ryuhr, seh tah-vehk an geed
            meaning: For the outside, yes. The inside is with a guide.
      hamlet:
        target: Le hameau de la Reine est de quel côté ?
        pronunciation: luh ah-moh duh lah rehn eh duh kehl koh-tay
        english: Which way is the Queen’s Hamlet?
        responses:
          - target: Au fond du jardin anglais.
            pronunciation: oh fohn dew zhahr-dan ahn-gleh
            meaning: At the far end of the English garden.
          - target: Passez le temple de l’Amour et continuez.
            pronunciation: pah-say luh tahnpl duh lah-moor ay kohn-tee-new-ay
            meaning: Pass the Temple of Love and carry on.
      theatre:
        target: On peut voir le théâtre de Marie-Antoinette ?
        pronunciation: ohn puh vwahr luh tay-ahtr duh mah-ree ahn-twah-neht
        english: Can we see Marie Antoinette’s theatre?
        responses:
          - target: Depuis l’entrée, parfois.
            pronunciation: duh-pwee lahn-tray, pahr-fwah
            meaning: From the doorway, sometimes.
          - target: Avec un conférencier seulement.
            pronunciation: ah-vehk an kohn-fay-rahn-syay suhl-mahn
            meaning: Only with a guide.
      farm:
        target: Il y a encore des animaux à la ferme ?
        pronunciation: eel yah ahn-kor day zah-nee-moh ah lah fehrm
        english: Are there still animals at the farm?
        responses:
          - target: Oui, des chèvres et des poules.
            pronunciation: wee, day shehvr ay day pool
            meaning: Yes, goats and hens.
          - target: Oui, ne leur donnez rien.
            pronunciation: wee, nuh luhr doh-nay ryan
            meaning: Yes. Don’t feed them.
      mirrors:
        isSmallTalk: true
        target: C’est le boudoir aux glaces mouvantes ?
        pronunciation: seh luh boo-dwahr oh glahs moo-vahnt
        english: Is this the boudoir with the moving mirrors?
        responses:
          - target: Oui, elles montaient devant les fenêtres.
            pronunciation: wee, ehl mohn-teh duh-vahn lay fuh-nehtr
            meaning: Yes, they rose to cover the windows.
          - target: C’est la pièce suivante.
            pronunciation: seh lah pyehs swee-vahnt
            meaning: It’s the next room.
  potager-du-roi:
    name: Potager du Roi
    englishName: King’s Kitchen Garden
    kind: Garden
    scenario: outdoor_sight
    position: [48.7985, 2.122]
    matchRadiusM: 200
    note: >-
      Louis XIV’s kitchen garden is still cultivated, now by the national landscape school. It is separate from the palace. Do not pick
      anything.
    phrases:
      buy:
        target: On peut acheter les fruits du Potager ?
        pronunciation: ohn puh ahsh-tay lay frwee dew poh-tah-zhay
        english: Can we buy the garden’s fruit?
        responses:
          - target: Oui, à la boutique, selon la récolte.
            pronunciation: wee, ah lah boo-teek, suh-lohn lah ray-kolt
            meaning: Yes, in the shop, depending on the harvest.
          - target: En ce moment, jus et confitures.
            pronunciation: ahn suh moh-mahn, zhew ay kohn-fee-tewr
            meaning: At the moment, juice and jams.
      pears:
        isSmallTalk: true
        answerInput: number
        target: Ces poiriers taillés ont quel âge ?
        pronunciation: say pwah-ryay tah-yay ohn kehl ahzh
        english: How old are these trained pear trees?
        responses:
          - target: Certains ont plus de cent ans.
            pronunciation: sehr-tan ohn plews duh sahn tahn
            meaning: Some are over a hundred.
          - target: Ceux-là viennent d’être replantés.
            pronunciation: suh lah vyehn dehtr ruh-plahn-tay
            meaning: Those have just been replanted.
      gate:
        isSmallTalk: true
        target: Le roi entrait par cette grille dorée ?
        pronunciation: luh rwah ahn-treh pahr seht greey doh-ray
        english: Did the king come in by that gilded gate?
        responses:
          - target: Oui, en descendant du château.
            pronunciation: wee, ahn day-sahn-dahn dew shah-toh
            meaning: Yes, coming down from the palace.
          - target: Oui, elle est d’origine.
            pronunciation: wee, ehl eh doh-ree-zheen
            meaning: Yes, it’s the original.
      figs:
        isSmallTalk: true
        target: Quel était le fruit préféré de Louis quatorze ?
        pronunciation: kehl ay-teh luh frwee pray-fay-ray duh lwee kah-torz
        english: What was Louis XIV’s favourite fruit?
        responses:
          - target: La figue, il en avait des centaines en pots.
            pronunciation: lah feeg, eel ahn nah-veh day sahn-tehn ahn poh
            meaning: The fig. He had hundreds in pots.
          - target: Il raffolait des figues et des fraises.
            pronunciation: eel rah-foh-leh day feeg ay day frehz
            meaning: He was mad about figs and strawberries.
  jeu-de-paume:
    name: Salle du Jeu de Paume
    englishName: Royal Tennis Court
    scenario: museum
    position: [48.8009, 2.1239]
    matchRadiusM: 40
    note: >-
      In this real tennis court, in June 1789, deputies swore to give France a constitution. Ask for “la salle du Jeu de paume” in full, as
      Paris has a gallery of the same name. It is one room, often shared with a guided group, so talk softly and ask before joining in.
    phrases:
      entry:
        target: On peut entrer dans la salle du serment sans guide ?
        pronunciation: ohn puh ahn-tray dahn lah sahl dew sehr-mahn sahn geed
        english: Can we go into the hall of the oath without a guide?
        responses:
          - target: Oui, c’est en visite libre cet après-midi.
            pronunciation: wee, seh tahn vee-zeet leebr seht ah-preh mee-dee
            meaning: Yes, you can look round on your own this afternoon.
          - target: Attendez que le groupe sorte, s’il vous plaît.
            pronunciation: ah-tahn-day kuh luh groop sort, seel voo pleh
            meaning: Please wait for the group to come out.
      oath:
        isSmallTalk: true
        target: Que disait le serment ?
        pronunciation: kuh dee-zeh luh sehr-mahn
        english: What did the oath say?
        responses:
          - target: De ne pas se séparer sans constitution.
            pronunciation: duh nuh pah suh say-pah-ray sahn kohn-stee-tew-syohn
            meaning: That they would not part without a constitution.
          - target: Le texte est écrit sur le mur.
            pronunciation: luh tehkst eh tay-kree sewr luh mewr
            meaning: The text is written on the wall.
      why:
        isSmallTalk: true
        target: Pourquoi les députés se sont réunis ici ?
        pronunciation: poor-kwah lay day-pew-tay suh sohn ray-ew-nee ee-see
        english: Why did the deputies meet here?
        responses:
          - target: Le roi avait fermé leur salle.
            pronunciation: luh rwah ah-veh fehr-may luhr sahl
            meaning: The king had locked their chamber.
          - target: Il pleuvait, et c’était à côté.
            pronunciation: eel pluh-veh, ay say-teh tah koh-tay
            meaning: It was raining, and this was close.
      bailly:
        isSmallTalk: true
        target: Qui lève la main, au centre ?
        pronunciation: kee lehv lah man, oh sahntr
        english: Who’s raising his hand in the middle?
        responses:
          - target: Bailly, qui présidait.
            pronunciation: bah-yee, kee pray-zee-deh
            meaning: Bailly, who was presiding.
          - target: Le futur maire de Paris.
            pronunciation: luh few-tewr mehr duh pah-ree
            meaning: The future mayor of Paris.
      game:
        isSmallTalk: true
        target: La paume, c’est l’ancêtre du tennis ?
        pronunciation: lah pohm, seh lahn-sehtr dew teh-nees
        english: Is paume the ancestor of tennis?
        responses:
          - target: Oui, on criait « tenez » en servant.
            pronunciation: wee, ohn kree-yeh tuh-nay ahn sehr-vahn
            meaning: Yes, players called “tenez” as they served.
          - target: Oui, on y joue encore chez vous.
            pronunciation: wee, ohn nee zhoo ahn-kor shay voo
            meaning: Yes, it’s still played in your country.
  notre-dame:
    name: Marché Notre-Dame
    scenario: market
    position: [48.8067, 2.132]
    matchRadiusM: 90
    note: >-
      Four covered halls frame a square that has held a market since Louis XIV. Outdoor stalls join them three mornings a week. Each hall is
      a “carré”, so ask which one has what you need. Say “C’est pour un pique-nique” to have cheese or ham cut ready for the park.
    phrases:
      fish:
        target: Les poissonniers sont dans quel carré ?
        pronunciation: lay pwah-soh-nyay sohn dahn kehl kah-ray
        english: Which hall are the fishmongers in?
        responses:
          - target: Le carré à la Marée.
            pronunciation: luh kah-ray ah lah mah-ray
            meaning: The Carré à la Marée.
          - target: Celui d’en face, traversez.
            pronunciation: suh-lwee dahn fahs, trah-vehr-say
            meaning: The one opposite, cross over.
      picnic:
        target: Je prépare un pique-nique pour le parc du château.
        pronunciation: zhuh pray-pahr an peek-neek poor luh pahrk dew shah-toh
        english: I’m putting together a picnic for the palace park.
        responses:
          - target: Un pâté en croûte, c’est pratique.
            pronunciation: an pah-tay ahn kroot, seh prah-teek
            meaning: A pâté en croûte is handy.
          - target: Entrez par la grille de la Reine.
            pronunciation: ahn-tray pahr lah greey duh lah rehn
            meaning: Go in by the Queen’s Gate.
      brie:
        target: Brie de Meaux ou de Melun, lequel est le plus doux ?
        pronunciation: bree duh moh oo duh muh-lan, luh-kehl eh luh plew doo
        english: Which is milder, Brie de Meaux or de Melun?
        responses:
          - target: Le Meaux, sans hésiter.
            pronunciation: luh moh, sahn zay-zee-tay
            meaning: The Meaux, definitely.
          - target: Le Melun est bien plus salé.
            pronunciation: luh muh-lan eh byan plew sah-lay
            meaning: The Melun is much saltier.
      antiques:
        target: Le quartier des antiquaires est derrière les halles ?
        pronunciation: luh kahr-tyay day zahn-tee-kehr eh deh-ryehr lay ahl
        english: Is the antiques quarter behind the halls?
        responses:
          - target: Oui, passage de la Geôle.
            pronunciation: wee, pah-sahzh duh lah zhohl
            meaning: Yes, in Passage de la Geôle.
          - target: Oui, surtout en fin de semaine.
            pronunciation: wee, sewr-too ahn fan duh suh-mehn
            meaning: Yes, mostly at the end of the week.
  rive-gauche:
    name: Versailles Château Rive Gauche
    scenario: train_station
    position: [48.8003, 2.1292]
    matchRadiusM: 110
    note: >-
      This terminus of RER line C is the closest station to the palace. Ticket queues are long in the late afternoon. Buy your ticket back
      before you visit, and tell anyone helping you the full name, “Château Rive Gauche”, as the town has other stations.
    phrases:
      palace:
        target: Le château, c’est à droite en sortant ?
        pronunciation: luh shah-toh, seh tah drwaht ahn sor-tahn
        english: Is the palace to the right as I come out?
        responses:
          - target: À droite, puis à gauche sur l’avenue.
            pronunciation: ah drwaht, pwee ah gohsh sewr lahv-new
            meaning: Right, then left on the avenue.
          - target: Oui, suivez la foule.
            pronunciation: wee, swee-vay lah fool
            meaning: Yes, follow the crowd.
      eiffel:
        target: Tous les trains passent par la tour Eiffel ?
        pronunciation: too lay tran pahs pahr lah toor eh-fehl
        english: Do all trains go via the Eiffel Tower?
        responses:
          - target: Oui, descendez à Champ de Mars.
            pronunciation: wee, day-sahn-day ah shahn duh mahrs
            meaning: Yes, get off at Champ de Mars.
          - target: Pas cet été, il y a des travaux.
            pronunciation: pah seht ay-tay, eel yah day trah-voh
            meaning: Not this summer, there are works.
      first:
        target: Lequel des deux trains part en premier pour Paris ?
        pronunciation: luh-kehl day duh tran pahr ahn pruh-myay poor pah-ree
        english: Which of the two trains leaves first for Paris?
        responses:
          - target: Celui de gauche.
            pronunciation: suh-lwee duh gohsh
            meaning: The one on the left.
          - target: Regardez la flèche sur l’écran.
            pronunciation: ruh-gahr-day lah flehsh sewr lay-krahn
            meaning: Look at the arrow on the screen.
      chantiers:
        target: Pour Montparnasse, il faut aller aux Chantiers ?
        pronunciation: poor mohn-pahr-nahs, eel foh ah-lay oh shahn-tyay
        english: For Montparnasse, do I need Chantiers station?
        responses:
          - target: Oui, à un quart d’heure de marche.
            pronunciation: wee, ah an kahr duhr duh mahrsh
            meaning: Yes, a quarter of an hour’s walk.
          - target: Oui, de là c’est direct.
            pronunciation: wee, duh lah seh dee-rehkt
            meaning: Yes, it’s direct from there.
  trianon-palace:
    name: Trianon Palace
    scenario: hotel
    position: [48.8108, 2.1212]
    matchRadiusM: 110
    note: >-
      This hotel of 1910 stands at the edge of the royal park, with sheep grazing beyond the terrace. Ask the concierge which park gate is
      nearest and when it closes.
    phrases:
      sheep:
        target: La chambre donne sur le parc et les moutons ?
        pronunciation: lah shahnbr don sewr luh pahrk ay lay moo-tohn
        english: Does the room look on to the park and the sheep?
        responses:
          - target: Oui, sur le domaine royal.
            pronunciation: wee, sewr luh doh-mehn rwah-yahl
            meaning: Yes, over the royal estate.
          - target: Non, sur nos jardins.
            pronunciation: nohn, sewr noh zhahr-dan
            meaning: No, on to our gardens.
      run:
        answerInput: time
        target: À quelle heure ouvre la grille de la Reine ?
        pronunciation: ah kehl uhr oovr lah greey duh lah rehn
        english: What time does the Queen’s Gate open?
        responses:
          - target: Tôt, vous pourrez y courir.
            pronunciation: toh, voo poo-ray ee koo-reer
            meaning: Early. You can go for a run there.
          - target: Un peu plus tard en hiver.
            pronunciation: an puh plew tahr ahn nee-vehr
            meaning: A little later in winter.
      bikes:
        target: Vous prêtez des vélos pour le Grand Canal ?
        pronunciation: voo preh-tay day vay-loh poor luh grahn kah-nahl
        english: Do you lend bikes for the Grand Canal?
        responses:
          - target: Le concierge va vous arranger ça.
            pronunciation: luh kohn-syehrzh vah voo zah-rahn-zhay sah
            meaning: The concierge will arrange it.
          - target: On en loue à l’entrée du parc.
            pronunciation: ohn nahn loo ah lahn-tray dew pahrk
            meaning: They’re for hire at the park entrance.
      treaty:
        isSmallTalk: true
        target: Où a-t-on remis les conditions du traité de Versailles ?
        pronunciation: oo ah tohn ruh-mee lay kohn-dee-syohn dew treh-tay duh vehr-sahy
        english: Where were the terms of the Versailles treaty handed over?
        responses:
          - target: Dans le salon Clemenceau.
            pronunciation: dahn luh sah-lohn klay-mahn-soh
            meaning: In the Clemenceau room.
          - target: Ici, une plaque le rappelle.
            pronunciation: ee-see, ewn plahk luh rah-pehl
            meaning: Here. There’s a plaque.
