name: Dijon
countryCode: FR
position: [47.322, 5.0415]
radiusKm: 18
venues:
  beaux-arts:
    name: Musée des Beaux-Arts de Dijon
    englishName: Dijon Museum of Fine Arts
    scenario: museum
    position: [47.3216, 5.0427]
    matchRadiusM: 60
    note: >-
      The museum occupies the palace of the Dukes of Burgundy. Their tombs, ringed by small alabaster mourners, are the highlight. Ask for
      “les tombeaux des ducs”, and crouch to see the little faces without reaching in. The tower is booked separately, through the tourist
      office.
    phrases:
      tombs:
        target: Où sont les tombeaux des ducs ?
        pronunciation: oo sohn lay tohn-boh day dewk
        english: Where are the dukes’ tombs?
        responses:
          - target: Au premier, dans la grande salle.
            pronunciation: oh pruh-myay, dahn lah grahnd sahl
            meaning: First floor, in the great hall.
          - target: Suivez le parcours Moyen Âge.
            pronunciation: swee-vay luh pahr-koor mwah-yeh nahzh
            meaning: Follow the medieval route.
      pompon:
        target: Vous avez l’ours blanc de Pompon ?
        pronunciation: voo zah-vay loors blahn duh pohn-pohn
        english: Do you have Pompon’s polar bear?
        responses:
          - target: Un petit, avec ses autres animaux.
            pronunciation: an puh-tee, ah-vehk say zohtr zah-nee-moh
            meaning: A small one, with his other animals.
          - target: Le grand est au jardin Darcy.
            pronunciation: luh grahn eh toh zhahr-dan dahr-see
            meaning: The big one is in the Darcy garden.
      kitchens:
        target: On peut voir les cuisines ducales ?
        pronunciation: ohn puh vwahr lay kwee-zeen dew-kahl
        english: Can we see the ducal kitchens?
        responses:
          - target: Elles donnent sur la cour de Bar.
            pronunciation: ehl don sewr lah koor duh bahr
            meaning: They open off the Cour de Bar.
          - target: Seulement pour les événements.
            pronunciation: suhl-mahn poor lay zay-vehn-mahn
            meaning: Only for events.
      tower:
        target: Où est-ce qu’on réserve pour la tour Philippe le Bon ?
        pronunciation: oo ehs kohn ray-zehrv poor lah toor fee-leep luh bohn
        english: Where do I book for Philip the Good’s tower?
        responses:
          - target: À l’office de tourisme, rue des Forges.
            pronunciation: ah loh-fees duh too-reesm, rew day forzh
            meaning: At the tourist office on Rue des Forges.
          - target: En ligne. Il y a plus de trois cents marches.
            pronunciation: ahn leeny, eel yah plews duh trwah sahn mahrsh
            meaning: Online. There are over three hundred steps.
      mourners:
        isSmallTalk: true
        target: Les pleurants sont tous différents ?
        pronunciation: lay pluh-rahn sohn toos dee-fay-rahn
        english: Are the mourners all different?
        responses:
          - target: Tous, baissez-vous pour voir.
            pronunciation: toos, beh-say voo poor vwahr
            meaning: Every one. Bend down to see.
          - target: Oui, l’un d’eux se mouche.
            pronunciation: wee, lan duh suh moosh
            meaning: Yes, one is blowing his nose.
  notre-dame:
    name: Église Notre-Dame de Dijon
    englishName: Church of Notre-Dame of Dijon
    kind: Church
    scenario: place_of_worship
    position: [47.3228, 5.0413]
    matchRadiusM: 45
    note: >-
      Rows of false gargoyles cover the front of this Gothic church. A worn stone owl on the north side is the city’s lucky charm. Ask for
      “la chouette”, wait your turn in the lane, and stroke it with your left hand as you make a wish.
    phrases:
      owl:
        target: Où est la chouette porte-bonheur ?
        pronunciation: oo eh lah shweht port boh-nuhr
        english: Where’s the lucky owl?
        responses:
          - target: Dehors, dans la ruelle à gauche.
            pronunciation: duh-or, dahn lah rew-ehl ah gohsh
            meaning: Outside, in the lane on the left.
          - target: Sur un contrefort, tout usée.
            pronunciation: sewr an kohn-truh-for, too tew-zay
            meaning: On a buttress, worn smooth.
      trail:
        target: Où mènent les petites chouettes au sol ?
        pronunciation: oo mehn lay puh-teet shweht oh sol
        english: Where do the little owls on the pavement lead?
        responses:
          - target: Elles font le tour du centre.
            pronunciation: ehl fohn luh toor dew sahntr
            meaning: They go round the centre.
          - target: À tous les monuments, en une heure.
            pronunciation: ah too lay moh-new-mahn, ahn newn uhr
            meaning: To all the sights, in an hour.
      hand:
        isSmallTalk: true
        target: On la touche de quelle main ?
        pronunciation: ohn lah toosh duh kehl man
        english: Which hand do you touch it with?
        responses:
          - target: La gauche, celle du cœur.
            pronunciation: lah gohsh, sehl dew kuhr
            meaning: The left, nearest the heart.
          - target: La gauche, en faisant un vœu.
            pronunciation: lah gohsh, ahn fuh-zahn an vuh
            meaning: The left, while making a wish.
      jacquemart:
        isSmallTalk: true
        target: Qui sonne les heures, là-haut ?
        pronunciation: kee son lay zuhr, lah oh
        english: Who strikes the hours up there?
        responses:
          - target: Jacquemart et sa femme.
            pronunciation: zhahk-mahr ay sah fahm
            meaning: Jacquemart and his wife.
          - target: Des automates. Les enfants sonnent les quarts.
            pronunciation: day zoh-toh-maht, lay zahn-fahn son lay kahr
            meaning: Automata. The children strike the quarters.
  puits-de-moise:
    name: Puits de Moïse
    englishName: Well of Moses
    kind: Monument
    scenario: outdoor_sight
    position: [47.3212, 5.0165]
    matchRadiusM: 90
    note: >-
      Claus Sluter’s six prophets are what remains of the dukes’ charterhouse. They stand in the grounds of a psychiatric hospital, so keep
      to the signed path and photograph no patients.
    phrases:
      hospital:
        target: Il faut vraiment entrer dans l’hôpital ?
        pronunciation: eel foh vreh-mahn ahn-tray dahn loh-pee-tahl
        english: Do we really have to go into the hospital grounds?
        responses:
          - target: Oui, suivez le fléchage.
            pronunciation: wee, swee-vay luh flay-shahzh
            meaning: Yes, follow the signs.
          - target: Oui, c’était la chartreuse.
            pronunciation: wee, say-teh lah shahr-truhz
            meaning: Yes, this was the charterhouse.
      portal:
        target: Le portail de Sluter est loin du puits ?
        pronunciation: luh por-tahy duh slew-tehr eh lwan dew pwee
        english: Is Sluter’s doorway far from the well?
        responses:
          - target: À deux minutes, à la chapelle.
            pronunciation: ah duh mee-newt, ah lah shah-pehl
            meaning: Two minutes away, at the chapel.
          - target: Non, vous y verrez le duc à genoux.
            pronunciation: nohn, voo zee veh-ray luh dewk ah zhuh-noo
            meaning: No. You’ll see the duke kneeling there.
      horns:
        isSmallTalk: true
        target: Pourquoi Moïse a des cornes ?
        pronunciation: poor-kwah moh-eez ah day korn
        english: Why does Moses have horns?
        responses:
          - target: À cause d’une vieille traduction.
            pronunciation: ah kohz dewn vyehy trah-dewk-syohn
            meaning: Because of an old translation.
          - target: Ce sont des rayons de lumière.
            pronunciation: suh sohn day ray-yohn duh lew-myehr
            meaning: They stand for rays of light.
      paint:
        isSmallTalk: true
        target: Ces traces de couleur sont d’origine ?
        pronunciation: say trahs duh koo-luhr sohn doh-ree-zheen
        english: Are these traces of colour original?
        responses:
          - target: Oui, tout était peint et doré.
            pronunciation: wee, too tay-teh pan ay doh-ray
            meaning: Yes, it was all painted and gilded.
          - target: Oui, elles ont six cents ans.
            pronunciation: wee, ehl zohn see sahn zahn
            meaning: Yes, they’re six hundred years old.
  cite-gastronomie:
    name: Cité internationale de la gastronomie et du vin
    englishName: International City of Gastronomy and Wine
    scenario: museum
    position: [47.318, 5.029]
    matchRadiusM: 150
    note: >-
      The old city hospital now holds exhibitions on French food and Burgundy wine, with shops and a tasting cellar. Say at the desk whether
      you want the exhibitions, a tasting or both.
    phrases:
      class:
        target: Il y a une initiation aux bourgognes en anglais ?
        pronunciation: eel yah ewn ee-nee-syah-syohn oh boor-gony ahn nahn-gleh
        english: Is there an introduction to Burgundy wines in English?
        responses:
          - target: Regardons le programme.
            pronunciation: ruh-gahr-dohn luh proh-grahm
            meaning: Let’s look at the programme.
          - target: En français, mais on peut traduire.
            pronunciation: ahn frahn-seh, meh ohn puh trah-dweer
            meaning: In French, but we can translate.
      dispensers:
        target: Comment marchent les distributeurs de vin ?
        pronunciation: koh-mahn mahrsh lay dees-tree-bew-tuhr duh van
        english: How do the wine dispensers work?
        responses:
          - target: Avec une carte à recharger.
            pronunciation: ah-vehk ewn kahrt ah ruh-shahr-zhay
            meaning: With a top-up card.
          - target: Choisissez la dose, puis appuyez.
            pronunciation: shwah-zee-say lah dohz, pwee ah-pwee-yay
            meaning: Choose the measure, then press.
      route:
        target: La route des Grands Crus commence ici ?
        pronunciation: lah root day grahn krew koh-mahns ee-see
        english: Does the Grands Crus wine route start here?
        responses:
          - target: Oui, c’est le kilomètre zéro.
            pronunciation: wee, seh luh kee-loh-mehtr zay-roh
            meaning: Yes, this is kilometre zero.
          - target: Oui, les vignes sont à dix minutes.
            pronunciation: wee, lay veeny sohn tah dee mee-newt
            meaning: Yes, the vines are ten minutes away.
      climats:
        isSmallTalk: true
        target: Que veut dire climat, en Bourgogne ?
        pronunciation: kuh vuh deer klee-mah, ahn boor-gony
        english: What does climat mean in Burgundy?
        responses:
          - target: Une parcelle de vigne, avec son nom.
            pronunciation: ewn pahr-sehl duh veeny, ah-vehk sohn nohn
            meaning: A named plot of vines.
          - target: Rien à voir avec la météo !
            pronunciation: ryan nah vwahr ah-vehk lah may-tay-oh
            meaning: Nothing to do with the weather!
  halles:
    name: Les Halles de Dijon
    englishName: Dijon Covered Market
    scenario: market
    position: [47.3237, 5.0397]
    matchRadiusM: 60
    note: >-
      Animal heads decorate this iron market hall of the 1870s. Greet the charcutier and ask for “une tranche de jambon persillé”,
      Burgundy’s ham in parsley jelly. Let stallholders serve you, and take a stool at the central bar only if you are ordering.
    phrases:
      ham:
        target: Une tranche de jambon persillé, épaisse comme ça.
        pronunciation: ewn trahnsh duh zhahn-bohn pehr-see-yay, ay-pehs kom sah
        english: A slice of parsleyed ham, this thick.
        responses:
          - target: Il est fait à l’aligoté.
            pronunciation: eel eh feh ah lah-lee-goh-tay
            meaning: It’s made with Aligoté wine.
          - target: Servez-le bien frais.
            pronunciation: sehr-vay luh byan freh
            meaning: Serve it well chilled.
      epoisses:
        target: Cet époisses va sentir dans le train ?
        pronunciation: seht ay-pwahs vah sahn-teer dahn luh tran
        english: Will this Époisses smell on the train?
        responses:
          - target: Ah, ça, oui !
            pronunciation: ah, sah, wee
            meaning: Oh, it certainly will!
          - target: Je vous l’emballe trois fois.
            pronunciation: zhuh voo lahn-bahl trwah fwah
            meaning: I’ll wrap it three times.
      snails:
        target: Une douzaine d’escargots, prêts à cuire.
        pronunciation: ewn doo-zehn dehs-kahr-goh, preh ah kweer
        english: A dozen snails, ready to cook.
        responses:
          - target: Au four, jusqu’à ce que le beurre mousse.
            pronunciation: oh foor, zhews-kahs kuh luh buhr moos
            meaning: In the oven until the butter foams.
          - target: Moyens ou gros ?
            pronunciation: mwah-yan oo groh
            meaning: Medium or large?
      gougeres:
        target: Quatre gougères, s’il vous plaît.
        pronunciation: kahtr goo-zhehr, seel voo pleh
        english: Four cheese puffs, please.
        responses:
          - target: Elles sont au comté.
            pronunciation: ehl sohn toh kohn-tay
            meaning: They’re made with Comté.
          - target: Parfait avec un kir.
            pronunciation: pahr-feh ah-vehk an keer
            meaning: Perfect with a kir.
  maille:
    name: Maille
    kind: Mustard Shop
    scenario: shopping
    position: [47.3222, 5.038]
    matchRadiusM: 30
    note: >-
      Maille has had a shop on Rue de la Liberté since 1845. Fresh mustard is drawn from pumps into stoneware pots. Ask to taste “la
      moutarde à la pompe” before choosing a size, and let the staff fill and cork the pot.
    phrases:
      pump:
        target: Un pot de moutarde fraîche, à la pompe.
        pronunciation: an poh duh moo-tahrd frehsh, ah lah pohnp
        english: A pot of fresh mustard from the pump.
        responses:
          - target: Au vin blanc ou au chablis ?
            pronunciation: oh van blahn oo oh shah-blee
            meaning: White wine or Chablis?
          - target: Quelle taille de pot ?
            pronunciation: kehl tahy duh poh
            meaning: What size of pot?
      refill:
        target: Je pourrai faire remplir ce pot en grès ?
        pronunciation: zhuh poo-ray fehr rahn-pleer suh poh ahn greh
        english: Will I be able to get this stoneware pot refilled?
        responses:
          - target: Oui, rapportez-le propre.
            pronunciation: wee, rah-por-tay luh propr
            meaning: Yes, bring it back clean.
          - target: Oui, vous ne paierez que la moutarde.
            pronunciation: wee, voo nuh peh-ray kuh lah moo-tahrd
            meaning: Yes, you’ll only pay for the mustard.
      strongest:
        target: Laquelle monte le plus au nez ?
        pronunciation: lah-kehl mohnt luh plews oh nay
        english: Which one goes up your nose the most?
        responses:
          - target: La fraîche, de loin.
            pronunciation: lah frehsh, duh lwan
            meaning: The fresh one, by far.
          - target: Celle-ci, prenez-en très peu.
            pronunciation: sehl see, pruh-nay zahn treh puh
            meaning: This one. Take very little.
      truffle:
        target: Celle à la truffe se garde combien de temps ?
        pronunciation: sehl ah lah trewf suh gahrd kohn-byan duh tahn
        english: How long does the truffle one keep?
        responses:
          - target: Quelques mois, au frais.
            pronunciation: kehl-kuh mwah, oh freh
            meaning: A few months in the fridge.
          - target: La date est sous le pot.
            pronunciation: lah daht eh soo luh poh
            meaning: The date is under the pot.
  mulot-petitjean:
    name: Mulot et Petitjean
    scenario: bakery
    position: [47.3203, 5.0372]
    matchRadiusM: 35
    note: >-
      Dijon’s gingerbread maker, founded in 1796, keeps its original shop in a timbered house on Place Bossuet. Say “Bonjour”, and ask for
      “nonnettes” if you want the small filled cakes.
    phrases:
      nonnettes:
        target: Un rouleau de nonnettes à l’orange.
        pronunciation: an roo-loh duh noh-neht ah loh-rahnzh
        english: A roll of little orange-filled gingerbreads.
        responses:
          - target: On en fait aussi au cassis.
            pronunciation: ohn nahn feh oh-see oh kah-sees
            meaning: We do blackcurrant ones too.
          - target: Il y en a six dedans.
            pronunciation: eel yahn nah sees duh-dahn
            meaning: There are six in it.
      slab:
        target: Vous coupez le gros pavé à la demande ?
        pronunciation: voo koo-pay luh groh pah-vay ah lah duh-mahnd
        english: Do you cut the big slab to order?
        responses:
          - target: Oui, montrez-moi l’épaisseur.
            pronunciation: wee, mohn-tray mwah lay-peh-suhr
            meaning: Yes, show me how thick.
          - target: Oui, c’est vendu au poids.
            pronunciation: wee, seh vahn-dew oh pwah
            meaning: Yes, it’s sold by weight.
      factory:
        target: La fabrique de pain d’épices se visite ?
        pronunciation: lah fah-breek duh pan day-pees suh vee-zeet
        english: Can you visit the gingerbread factory?
        responses:
          - target: Oui, boulevard de l’Ouest.
            pronunciation: wee, bool-vahr duh lwehst
            meaning: Yes, on Boulevard de l’Ouest.
          - target: Oui, mais ce n’est pas ici.
            pronunciation: wee, meh suh neh pah zee-see
            meaning: Yes, but it isn’t here.
      wheat:
        isSmallTalk: true
        target: En quoi le pain d’épices de Dijon est différent ?
        pronunciation: ahn kwah luh pan day-pees duh dee-zhohn eh dee-fay-rahn
        english: How is Dijon gingerbread different?
        responses:
          - target: Il est au froment, pas au seigle.
            pronunciation: eel eh toh froh-mahn, pah oh sehgl
            meaning: It’s made with wheat, not rye.
          - target: Il est plus dense, parfumé à l’anis.
            pronunciation: eel eh plew dahns, pahr-few-may ah lah-nees
            meaning: It’s denser, and flavoured with aniseed.
  clos-de-vougeot:
    name: Château du Clos de Vougeot
    kind: Castle
    scenario: museum
    position: [47.1749, 4.9555]
    matchRadiusM: 150
    note: >-
      Cistercian monks made wine in this walled vineyard south of Dijon from the twelfth century. The château is a monument and banqueting
      hall, not a wine producer. Ask for “la cuverie” to see the great presses. The vines belong to many growers, so keep out of the rows
      and pick nothing.
    phrases:
      cellar-tour:
        target: Il y a une visite guidée de la cuverie en anglais ?
        pronunciation: eel yah ewn vee-zeet gee-day duh lah kewv-ree ahn nahn-gleh
        english: Is there a guided tour of the press house in English?
        responses:
          - target: Oui, cet après-midi. Je vous inscris ?
            pronunciation: wee, seht ah-preh mee-dee, zhuh voo zan-skree
            meaning: Yes, this afternoon. Shall I put you down?
          - target: Pas aujourd’hui, mais j’ai un dépliant.
            pronunciation: pah oh-zhoor-dwee, meh zhay an day-plee-yahn
            meaning: Not today, but I have a leaflet.
      taste:
        target: Où goûter un clos-de-vougeot ?
        pronunciation: oo goo-tay an kloh duh voo-zhoh
        english: Where can I taste a Clos de Vougeot?
        responses:
          - target: Chez un caviste du village.
            pronunciation: shay zan kah-veest dew vee-lahzh
            meaning: At a wine merchant’s in the village.
          - target: Ici, certaines visites le proposent.
            pronunciation: ee-see, sehr-tehn vee-zeet luh proh-pohz
            meaning: Some of our tours offer a tasting.
      presses:
        isSmallTalk: true
        target: Les pressoirs des moines fonctionnent encore ?
        pronunciation: lay preh-swahr day mwahnn fohnk-syon ahn-kor
        english: Do the monks’ presses still work?
        responses:
          - target: L’un d’eux, pour les fêtes.
            pronunciation: lan duh, poor lay feht
            meaning: One does, for festivals.
          - target: Oui, mais on s’en sert très rarement.
            pronunciation: wee, meh ohn sahn sehr treh rahr-mahn
            meaning: Yes, but they’re very rarely used.
      owners:
        isSmallTalk: true
        target: À qui appartiennent les vignes du Clos ?
        pronunciation: ah kee ah-pahr-tyehn lay veeny dew kloh
        english: Who owns the vines of the Clos?
        responses:
          - target: À près de quatre-vingts propriétaires.
            pronunciation: ah preh duh kah-truh-van proh-pree-yay-tehr
            meaning: Nearly eighty different owners.
          - target: Certains n’ont que quelques rangs.
            pronunciation: sehr-tan nohn kuh kehl-kuh rahn
            meaning: Some have only a few rows.
      tastevin:
        isSmallTalk: true
        target: Comment devient-on chevalier du Tastevin ?
        pronunciation: koh-mahn duh-vyan tohn shuh-vah-lyay dew taht-van
        english: How do you become a Knight of the Tastevin?
        responses:
          - target: Il faut être parrainé.
            pronunciation: eel foh tehtr pah-reh-nay
            meaning: You have to be sponsored.
          - target: Il faut deux parrains, et aimer chanter.
            pronunciation: eel foh duh pah-ran, ay eh-may shahn-tay
            meaning: You need two sponsors and a love of singing.
  marsannay:
    name: Château de Marsannay
    scenario: winery
    position: [47.268, 4.99]
    matchRadiusM: 150
    note: >-
      This estate is just south of Dijon, at the start of the Côte de Nuits. Book a cellar visit ahead, and ask for a spittoon if you are
      driving.
    phrases:
      gevrey:
        target: On peut comparer avec un gevrey-chambertin ?
        pronunciation: ohn puh kohn-pah-ray ah-vehk an zhuh-vreh shahn-behr-tan
        english: Can we compare it with a Gevrey-Chambertin?
        responses:
          - target: Oui, il est plus puissant.
            pronunciation: wee, eel eh plew pwee-sahn
            meaning: Yes, it’s more powerful.
          - target: Dans la formule supérieure.
            pronunciation: dahn lah for-mewl sew-pay-ryuhr
            meaning: In the premium tasting.
      pinot:
        target: Tous vos rouges sont en pinot noir ?
        pronunciation: too voh roozh sohn tahn pee-noh nwahr
        english: Are all your reds Pinot Noir?
        responses:
          - target: Oui, seule la parcelle change.
            pronunciation: wee, suhl lah pahr-sehl shahnzh
            meaning: Yes, only the plot changes.
          - target: Oui, et pourtant, goûtez la différence.
            pronunciation: wee, ay poor-tahn, goo-tay lah dee-fay-rahns
            meaning: Yes, and yet taste the difference.
      bus:
        target: Il y a un bus pour rentrer à Dijon ?
        pronunciation: eel yah an bews poor rahn-tray ah dee-zhohn
        english: Is there a bus back to Dijon?
        responses:
          - target: Oui, depuis le village.
            pronunciation: wee, duh-pwee luh vee-lahzh
            meaning: Yes, from the village.
          - target: Peu le dimanche, j’appelle un taxi ?
            pronunciation: puh luh dee-mahnsh, zhah-pehl an tahk-see
            meaning: Few on Sundays. Shall I call a taxi?
      colours:
        isSmallTalk: true
        target: Marsannay existe vraiment en trois couleurs ?
        pronunciation: mahr-sah-neh ehg-zeest vreh-mahn ahn trwah koo-luhr
        english: Does Marsannay really come in three colours?
        responses:
          - target: Oui, rouge, blanc et rosé.
            pronunciation: wee, roozh, blahn ay roh-zay
            meaning: Yes, red, white and rosé.
          - target: Oui, c’est rare en Bourgogne.
            pronunciation: wee, seh rahr ahn boor-gony
            meaning: Yes, which is rare in Burgundy.
  gare:
    name: Gare de Dijon-Ville
    englishName: Dijon Station
    scenario: train_station
    position: [47.3234, 5.0272]
    matchRadiusM: 150
    note: >-
      The station is a short walk from the centre. Tickets call it “Dijon-Ville”. For the wine villages, ask “Il s’arrête à… ?” with the
      name, since the faster trains to Beaune pass most of them by.
    phrases:
      beaune:
        target: Un aller-retour pour Beaune, s’il vous plaît.
        pronunciation: an nah-lay ruh-toor poor bohnn, seel voo pleh
        english: A return to Beaune, please.
        responses:
          - target: Le rapide met vingt minutes.
            pronunciation: luh rah-peed meh van mee-newt
            meaning: The fast train takes twenty minutes.
          - target: Prenez celui de Chalon ou de Lyon.
            pronunciation: pruh-nay suh-lwee duh shah-lohn oo duh lyohn
            meaning: Take the Chalon or Lyon train.
      nuits:
        target: Ce train dessert Nuits-Saint-Georges ?
        pronunciation: suh tran day-sehr nwee san zhorzh
        english: Does this train call at Nuits-Saint-Georges?
        responses:
          - target: Oui, c’est un omnibus.
            pronunciation: wee, seh tan nom-nee-bews
            meaning: Yes, it’s a stopping train.
          - target: Non, il file jusqu’à Beaune.
            pronunciation: nohn, eel feel zhews-kah bohnn
            meaning: No, it runs straight to Beaune.
      vines:
        target: De quel côté voit-on les vignes ?
        pronunciation: duh kehl koh-tay vwah tohn lay veeny
        english: Which side are the vineyards on?
        responses:
          - target: À droite, vers le sud.
            pronunciation: ah drwaht, vehr luh sewd
            meaning: On the right, heading south.
          - target: Côté ouest, dès la sortie de Dijon.
            pronunciation: koh-tay wehst, deh lah sor-tee duh dee-zhohn
            meaning: On the west side, as soon as you leave Dijon.
      fontenay:
        target: Quelle gare pour l’abbaye de Fontenay ?
        pronunciation: kehl gahr poor lah-bay-ee duh fohnt-neh
        english: Which station for Fontenay Abbey?
        responses:
          - target: Montbard, puis un taxi.
            pronunciation: mohn-bahr, pwee an tahk-see
            meaning: Montbard, then a taxi.
          - target: Montbard. Il reste six kilomètres.
            pronunciation: mohn-bahr, eel rehst see kee-loh-mehtr
            meaning: Montbard. It’s six kilometres from there.
