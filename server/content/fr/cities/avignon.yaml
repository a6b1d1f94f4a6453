name: Avignon
countryCode: FR
position: [43.9493, 4.8055]
radiusKm: 10
venues:
  palais-des-papes:
    name: Palais des Papes
    englishName: Palace of the Popes
    kind: Palace
    scenario: museum
    position: [43.9508, 4.8075]
    matchRadiusM: 110
    note: >-
      The popes ruled from this fortress in the fourteenth century. Say at the desk if you want “le pont” on the same ticket. Expect vast
      halls and many stairs, and follow the signs restricting photography in the frescoed rooms.
    phrases:
      bridge:
        target: Le billet combiné inclut le pont et les jardins ?
        pronunciation: luh bee-yeh kohn-bee-nay an-klew luh pohn ay lay zhahr-dan
        english: Does the joint ticket include the bridge and gardens?
        responses:
          - target: Oui, les trois.
            pronunciation: wee, lay trwah
            meaning: Yes, all three.
          - target: Celui-ci n’inclut que le palais et le pont.
            pronunciation: suh-lwee see nan-klew kuh luh pah-leh ay luh pohn
            meaning: This one only covers the palace and the bridge.
      stag:
        target: Où est la chambre du Cerf ?
        pronunciation: oo eh lah shahnbr dew sehr
        english: Where’s the Stag Room?
        responses:
          - target: Après la chambre du pape.
            pronunciation: ah-preh lah shahnbr dew pahp
            meaning: After the pope’s bedroom.
          - target: Plus loin, et sans photos.
            pronunciation: plew lwan, ay sahn foh-toh
            meaning: Further on, and no photos.
      popes:
        isSmallTalk: true
        answerInput: number
        target: Combien de papes ont vécu ici ?
        pronunciation: kohn-byan duh pahp ohn vay-kew ee-see
        english: How many popes lived here?
        responses:
          - target: Sept à Avignon, plus deux antipapes.
            pronunciation: seht ah ah-vee-nyohn, plews duh zahn-tee-pahp
            meaning: Seven in Avignon, plus two antipopes.
          - target: Ça dépend si on compte les antipapes.
            pronunciation: sah day-pahn see ohn kohnt lay zahn-tee-pahp
            meaning: It depends whether you count the antipopes.
      stage:
        isSmallTalk: true
        target: Ces gradins dans la cour, c’est pour le Festival ?
        pronunciation: say grah-dan dahn lah koor, seh poor luh fehs-tee-vahl
        english: Is the seating in the courtyard for the festival?
        responses:
          - target: Oui, on joue ici en juillet.
            pronunciation: wee, ohn zhoo ee-see ahn zhwee-yeh
            meaning: Yes, plays are staged here in July.
          - target: Oui, on les démonte après l’été.
            pronunciation: wee, ohn lay day-mohnt ah-preh lay-tay
            meaning: Yes, it comes down after the summer.
      empty:
        isSmallTalk: true
        target: Pourquoi les salles sont si vides ?
        pronunciation: poor-kwah lay sahl sohn see veed
        english: Why are the rooms so empty?
        responses:
          - target: Le palais a servi de caserne.
            pronunciation: luh pah-leh ah sehr-vee duh kah-zehrn
            meaning: The palace was used as a barracks.
          - target: Tout a disparu à la Révolution.
            pronunciation: too tah dees-pah-rew ah lah ray-voh-lew-syohn
            meaning: It all vanished in the Revolution.
  pont:
    name: Pont Saint-Bénézet
    englishName: Bridge of Avignon
    kind: Bridge
    scenario: outdoor_sight
    position: [43.9538, 4.805]
    matchRadiusM: 100
    note: >-
      The bridge of the nursery rhyme stops halfway across the Rhône. Hold on to hats and children when the mistral blows.
    phrases:
      palace-ticket:
        target: Mon billet du palais des Papes donne accès au pont ?
        pronunciation: mohn bee-yeh dew pah-leh day pahp don ahk-seh oh pohn
        english: Does my Palace of the Popes ticket let me on to the bridge?
        responses:
          - target: Oui, c’est le billet combiné, allez-y.
            pronunciation: wee, seh luh bee-yeh kohn-bee-nay, ah-lay zee
            meaning: Yes, that’s the combined ticket. Go ahead.
          - target: Non, celui-là, c’est le palais seul.
            pronunciation: nohn, suh-lwee lah, seh luh pah-leh suhl
            meaning: No, that one is for the palace only.
      ferry:
        target: Où est le bac pour l’île de la Barthelasse ?
        pronunciation: oo eh luh bahk poor leel duh lah bahr-tuh-lahs
        english: Where’s the ferry to Barthelasse island?
        responses:
          - target: Un peu en amont, sur le quai.
            pronunciation: an puh ahn nah-mohn, sewr luh keh
            meaning: A little upstream, on the quay.
          - target: Il ne circule pas en ce moment.
            pronunciation: eel nuh seer-kewl pah ahn suh moh-mahn
            meaning: It isn’t running at the moment.
      dance:
        isSmallTalk: true
        target: On a le droit de danser sur le pont ?
        pronunciation: ohn nah luh drwah duh dahn-say sewr luh pohn
        english: Are we allowed to dance on the bridge?
        responses:
          - target: Tout le monde le fait !
            pronunciation: too luh mohnd luh feh
            meaning: Everybody does!
          - target: Oui, mais autrefois, on dansait dessous.
            pronunciation: wee, meh oh-truh-fwah, ohn dahn-seh duh-soo
            meaning: Yes, but they used to dance underneath.
      half:
        isSmallTalk: true
        target: Pourquoi il s’arrête au milieu du Rhône ?
        pronunciation: poor-kwah eel sah-reht oh mee-lyuh dew rohnn
        english: Why does it stop in the middle of the Rhône?
        responses:
          - target: Les crues l’ont emporté.
            pronunciation: lay krew lohn tahn-por-tay
            meaning: Floods swept it away.
          - target: Il reste quatre arches sur vingt-deux.
            pronunciation: eel rehst kahtr ahrsh sewr vant-duh
            meaning: Four arches of twenty-two are left.
      shepherd:
        isSmallTalk: true
        target: Qui était Bénézet ?
        pronunciation: kee ay-teh bay-nay-zeh
        english: Who was Bénézet?
        responses:
          - target: Un berger, envoyé par Dieu, dit-on.
            pronunciation: an behr-zhay, ahn-vwah-yay pahr dyuh, dee tohn
            meaning: A shepherd, said to be sent by God.
          - target: Le fondateur. Sa chapelle est sur le pont.
            pronunciation: luh fohn-dah-tuhr, sah shah-pehl eh sewr luh pohn
            meaning: The founder. His chapel is on the bridge.
  petit-palais:
    name: Musée du Petit Palais
    scenario: museum
    position: [43.9526, 4.8063]
    matchRadiusM: 55
    note: >-
      The archbishops’ palace holds hundreds of early Italian paintings. It is usually quiet, even in summer. Ask an attendant for “le
      Botticelli”, and stand well back from the gilded wooden panels, which are fragile.
    phrases:
      botticelli:
        target: Dans quelle salle est la Vierge de Botticelli ?
        pronunciation: dahn kehl sahl eh lah vyehrzh duh boh-tee-seh-lee
        english: Which room is the Botticelli Madonna in?
        responses:
          - target: Avec les Florentins.
            pronunciation: ah-vehk lay floh-rahn-tan
            meaning: With the Florentines.
          - target: Vers le milieu du parcours.
            pronunciation: vehr luh mee-lyuh dew pahr-koor
            meaning: About halfway round.
      corpse:
        target: Où est le gisant décharné du cardinal ?
        pronunciation: oo eh luh zhee-zahn day-shahr-nay dew kahr-dee-nahl
        english: Where’s the cardinal’s skeletal tomb effigy?
        responses:
          - target: En bas, avec les sculptures.
            pronunciation: ahn bah, ah-vehk lay skewl-tewr
            meaning: Downstairs, with the sculptures.
          - target: Le transi ? Dans les premières salles.
            pronunciation: luh trahn-zee, dahn lay pruh-myehr sahl
            meaning: The cadaver tomb? In the first rooms.
      campana:
        isSmallTalk: true
        target: D’où viennent tous ces tableaux italiens ?
        pronunciation: doo vyehn too say tah-bloh ee-tah-lyan
        english: Where do all these Italian paintings come from?
        responses:
          - target: De la collection Campana.
            pronunciation: duh lah koh-lehk-syohn kahn-pah-nah
            meaning: From the Campana collection.
          - target: C’est un dépôt du Louvre.
            pronunciation: seh tan day-poh dew loovr
            meaning: They’re on loan from the Louvre.
      gold:
        isSmallTalk: true
        target: Ces fonds dorés sont en or véritable ?
        pronunciation: say fohn doh-ray sohn tahn nor vay-ree-tahbl
        english: Are these gold backgrounds real gold?
        responses:
          - target: Oui, à la feuille.
            pronunciation: wee, ah lah fuhy
            meaning: Yes, gold leaf.
          - target: Oui, regardez les auréoles poinçonnées.
            pronunciation: wee, ruh-gahr-day lay zoh-ray-ol pwan-soh-nay
            meaning: Yes, look at the punched haloes.
  calvet:
    name: Musée Calvet
    scenario: museum
    position: [43.947, 4.8034]
    matchRadiusM: 50
    note: >-
      Avignon’s fine art museum is in an eighteenth-century mansion with a pebbled courtyard. Its classical stonework is in a separate
      chapel. For Greek and Roman sculpture, ask the way to “le musée lapidaire” on Rue de la République.
    phrases:
      bara:
        target: Je voudrais voir le jeune Bara de David.
        pronunciation: zhuh voo-dreh vwahr luh zhuhn bah-rah duh dah-veed
        english: I’d like to see David’s Young Bara.
        responses:
          - target: À l’étage, dans la grande galerie.
            pronunciation: ah lay-tahzh, dahn lah grahnd gahl-ree
            meaning: Upstairs, in the main gallery.
          - target: Il est inachevé, vous verrez.
            pronunciation: eel eh tee-nahsh-vay, voo veh-ray
            meaning: It’s unfinished, as you’ll see.
      lapidary:
        target: Le musée lapidaire est ailleurs ?
        pronunciation: luh mew-zay lah-pee-dehr eh tah-yuhr
        english: Is the stonework museum somewhere else?
        responses:
          - target: Oui, rue de la République.
            pronunciation: wee, rew duh lah ray-pew-bleek
            meaning: Yes, on Rue de la République.
          - target: Oui, dans une ancienne chapelle.
            pronunciation: wee, dahn zewn ahn-syehn shah-pehl
            meaning: Yes, in a former chapel.
      soutine:
        target: Vous avez une salle Soutine ?
        pronunciation: voo zah-vay ewn sahl soo-teen
        english: Do you have a Soutine room?
        responses:
          - target: Quelques toiles, avec l’art moderne.
            pronunciation: kehl-kuh twahl, ah-vehk lahr moh-dehrn
            meaning: A few canvases, with the modern art.
          - target: Oui, mais elle est fermée ce matin.
            pronunciation: wee, meh ehl eh fehr-may suh mah-tan
            meaning: Yes, but it’s closed this morning.
      vernet:
        isSmallTalk: true
        target: Les marines sont de Joseph Vernet ?
        pronunciation: lay mah-reen sohn duh zhoh-zehf vehr-neh
        english: Are the seascapes by Joseph Vernet?
        responses:
          - target: Oui, il est né à Avignon.
            pronunciation: wee, eel eh nay ah ah-vee-nyohn
            meaning: Yes, he was born in Avignon.
          - target: Oui, la rue porte son nom.
            pronunciation: wee, lah rew port sohn nohn
            meaning: Yes, the street is named after him.
  angladon:
    name: Musée Angladon
    scenario: museum
    position: [43.946, 4.8073]
    matchRadiusM: 40
    note: >-
      The heirs of the couturier Jacques Doucet left their house and his paintings to the public. Ask for “le Van Gogh” if time is short.
      The furnished rooms upstairs are as the owners left them, so carry bags by hand and do not sit on the antique chairs.
    phrases:
      van-gogh:
        target: Où sont les Wagons de Van Gogh ?
        pronunciation: oo sohn lay vah-gohn duh vahn gog
        english: Where’s Van Gogh’s Railway Carriages?
        responses:
          - target: Au rez-de-chaussée.
            pronunciation: oh rayd-shoh-say
            meaning: On the ground floor.
          - target: Ici. Il l’a peint à Arles.
            pronunciation: ee-see, eel lah pan ah ahrl
            meaning: Here. He painted it in Arles.
      chinese:
        target: Le cabinet chinois est à l’étage ?
        pronunciation: luh kah-bee-neh shee-nwah eh tah lay-tahzh
        english: Is the Chinese room upstairs?
        responses:
          - target: Oui, dans les appartements.
            pronunciation: wee, dahn lay zah-pahr-tuh-mahn
            meaning: Yes, in the living quarters.
          - target: Oui, après les salons.
            pronunciation: wee, ah-preh lay sah-lohn
            meaning: Yes, past the drawing rooms.
      doucet:
        isSmallTalk: true
        target: Qui était Jacques Doucet ?
        pronunciation: kee ay-teh zhahk doo-seh
        english: Who was Jacques Doucet?
        responses:
          - target: Un grand couturier parisien.
            pronunciation: an grahn koo-tew-ryay pah-ree-zyan
            meaning: A great Paris couturier.
          - target: Un collectionneur, il a possédé Les Demoiselles d’Avignon.
            pronunciation: an koh-lehk-syoh-nuhr, eel ah poh-say-day lay duh-mwah-zehl dah-vee-nyohn
            meaning: A collector. He once owned Les Demoiselles d’Avignon.
      modigliani:
        isSmallTalk: true
        target: La Blouse rose est bien de Modigliani ?
        pronunciation: lah blooz rohz eh byan duh moh-dee-lyah-nee
        english: The Pink Blouse is by Modigliani, isn’t it?
        responses:
          - target: Oui, on reconnaît le long cou.
            pronunciation: wee, ohn ruh-koh-neh luh lohn koo
            meaning: Yes, you can tell by the long neck.
          - target: Oui, c’est notre vedette.
            pronunciation: wee, seh notr vuh-deht
            meaning: Yes, it’s our star.
  chartreuse:
    name: Chartreuse du Val-de-Bénédiction
    englishName: Villeneuve Charterhouse
    kind: Monastery
    scenario: museum
    position: [43.9662, 4.7966]
    matchRadiusM: 130
    note: >-
      This great charterhouse is across the river in Villeneuve. Playwrights now work in the monks’ cells, so keep quiet in the cloisters.
    phrases:
      fort:
        target: Le fort Saint-André, c’est le même billet ?
        pronunciation: luh for san tahn-dray, seh luh mehm bee-yeh
        english: Is Fort Saint-André on the same ticket?
        responses:
          - target: Il existe un billet groupé.
            pronunciation: eel ehg-zeest an bee-yeh groo-pay
            meaning: There’s a combined ticket.
          - target: Non, et ça grimpe un peu.
            pronunciation: nohn, ay sah granp an puh
            meaning: No, and it’s a bit of a climb.
      cell:
        target: On peut entrer dans une cellule de chartreux ?
        pronunciation: ohn puh ahn-tray dahn zewn seh-lewl duh shahr-truh
        english: Can we go into a monk’s cell?
        responses:
          - target: Oui, l’une d’elles est meublée.
            pronunciation: wee, lewn dehl eh muh-blay
            meaning: Yes, one of them is furnished.
          - target: Oui, sauf celles des écrivains.
            pronunciation: wee, sohf sehl day zay-kree-van
            meaning: Yes, except the writers’ ones.
      tomb:
        target: Où est le tombeau d’Innocent six ?
        pronunciation: oo eh luh tohn-boh dee-noh-sahn sees
        english: Where is Innocent VI’s tomb?
        responses:
          - target: Dans l’église, sur le côté.
            pronunciation: dahn lay-gleez, sewr luh koh-tay
            meaning: In the church, to one side.
          - target: Près du chœur ouvert sur le ciel.
            pronunciation: preh dew kuhr oo-vehr sewr luh syehl
            meaning: Near the choir that’s open to the sky.
      frescoes:
        target: La chapelle des fresques est dans quel cloître ?
        pronunciation: lah shah-pehl day frehsk eh dahn kehl klwahtr
        english: Which cloister is the frescoed chapel off?
        responses:
          - target: Près du grand, celui du cimetière.
            pronunciation: preh dew grahn, suh-lwee dew seem-tyehr
            meaning: Near the large one, the cemetery cloister.
          - target: Suivez les numéros du plan.
            pronunciation: swee-vay lay new-may-roh dew plahn
            meaning: Follow the numbers on the map.
  halles:
    name: Les Halles d’Avignon
    englishName: Avignon Covered Market
    scenario: market
    position: [43.948, 4.81]
    matchRadiusM: 60
    note: >-
      A wall of plants covers the front of this morning market on Place Pie. Greet each stallholder with “Bonjour”, and let them pick the
      fruit.
    phrases:
      tapenade:
        target: Un pot de tapenade noire et un d’anchoïade.
        pronunciation: an poh duh tahp-nahd nwahr ay an dahn-shoh-yahd
        english: A pot of black tapenade and one of anchovy dip.
        responses:
          - target: Avec des croûtons ?
            pronunciation: ah-vehk day kroo-tohn
            meaning: With some toasts?
          - target: Goûtez aussi la verte.
            pronunciation: goo-tay oh-see lah vehrt
            meaning: Try the green one too.
      papalines:
        target: C’est quoi, les papalines ?
        pronunciation: seh kwah, lay pah-pah-leen
        english: What are papalines?
        responses:
          - target: Des chocolats roses à la liqueur d’origan.
            pronunciation: day shoh-koh-lah rohz ah lah lee-kuhr doh-ree-gahn
            meaning: Pink chocolates with oregano liqueur.
          - target: Une spécialité d’ici, à manger en une bouchée.
            pronunciation: ewn spay-syah-lee-tay dee-see, ah mahn-zhay ahn newn boo-shay
            meaning: A local speciality, eaten in one bite.
      melon:
        target: Vos melons sont de Cavaillon ?
        pronunciation: voh muh-lohn sohn duh kah-vah-yohn
        english: Are your melons from Cavaillon?
        responses:
          - target: Oui, et lourds comme il faut.
            pronunciation: wee, ay loor kom eel foh
            meaning: Yes, and as heavy as they should be.
          - target: Pas encore, c’est trop tôt.
            pronunciation: pah zahn-kor, seh troh toh
            meaning: Not yet, it’s too early.
      truffles:
        target: Vous avez des truffes du Ventoux ?
        pronunciation: voo zah-vay day trewf dew vahn-too
        english: Do you have Ventoux truffles?
        responses:
          - target: En hiver, au cours du jour.
            pronunciation: ahn nee-vehr, oh koor dew zhoor
            meaning: In winter, at the day’s price.
          - target: Seulement de la truffe d’été.
            pronunciation: suhl-mahn duh lah trewf day-tay
            meaning: Only summer truffles.
  mirande:
    name: La Mirande
    scenario: hotel
    position: [43.9497, 4.8083]
    matchRadiusM: 40
    note: >-
      A cardinal’s mansion behind the papal palace is now a hotel furnished in eighteenth-century style. Non-residents can come for tea or a
      cookery class. Tell reception “C’est pour le salon de thé” and wait to be shown through.
    phrases:
      view:
        target: Voit-on le palais des Papes depuis la chambre ?
        pronunciation: vwah tohn luh pah-leh day pahp duh-pwee lah shahnbr
        english: Can you see the papal palace from the room?
        responses:
          - target: Oui, il est juste en face.
            pronunciation: wee, eel eh zhewst ahn fahs
            meaning: Yes, it’s directly opposite.
          - target: Non, mais très bien depuis le jardin.
            pronunciation: nohn, meh treh byan duh-pwee luh zhahr-dan
            meaning: No, but you can from the garden.
      cookery:
        target: Il y a un cours dans l’ancienne cuisine cette semaine ?
        pronunciation: eel yah an koor dahn lahn-syehn kwee-zeen seht suh-mehn
        english: Is there a class in the old kitchen this week?
        responses:
          - target: Oui, sur le fourneau à bois.
            pronunciation: wee, sewr luh foor-noh ah bwah
            meaning: Yes, on the wood-fired range.
          - target: Il est complet, je vous mets sur liste d’attente.
            pronunciation: eel eh kohn-pleh, zhuh voo meh sewr leest dah-tahnt
            meaning: It’s full, I’ll put you on the waiting list.
      patio:
        target: Nous aimerions prendre le thé dans le patio.
        pronunciation: noo zeh-muh-ryohn prahndr luh tay dahn luh pah-syoh
        english: We’d like to have tea in the covered courtyard.
        responses:
          - target: Installez-vous sous la verrière.
            pronunciation: an-stah-lay voo soo lah veh-ryehr
            meaning: Take a seat under the glass roof.
          - target: Le jardin est ouvert aussi.
            pronunciation: luh zhahr-dan eh too-vehr oh-see
            meaning: The garden is open too.
      walls:
        target: Par quelle porte entrer dans les remparts en voiture ?
        pronunciation: pahr kehl port ahn-tray dahn lay rahn-pahr ahn vwah-tewr
        english: Which gate should we use to drive inside the walls?
        responses:
          - target: Je vous envoie l’itinéraire.
            pronunciation: zhuh voo zahn-vwah lee-tee-nay-rehr
            meaning: I’ll send you the route.
          - target: Appelez-nous, les rues sont très étroites.
            pronunciation: ah-play noo, lay rew sohn treh zay-trwaht
            meaning: Ring us, the streets are very narrow.
  gare-centre:
    name: Gare d’Avignon-Centre
    scenario: train_station
    position: [43.9418, 4.8053]
    matchRadiusM: 130
    note: >-
      The town station faces the ramparts. Most high-speed trains use the other station, a few minutes away by shuttle train. If your ticket
      says “Avignon TGV”, ask for “la navette” and allow time to change.
    phrases:
      shuttle:
        answerInput: time
        target: Quand part la navette pour l’autre gare ?
        pronunciation: kahn pahr lah nah-veht poor lohtr gahr
        english: When does the shuttle to the other station leave?
        responses:
          - target: Dans un quart d’heure.
            pronunciation: dahn zan kahr duhr
            meaning: In a quarter of an hour.
          - target: Bientôt, le trajet dure cinq minutes.
            pronunciation: byan-toh, luh trah-zheh dewr sank mee-newt
            meaning: Soon. The ride takes five minutes.
      arles:
        target: Deux allers-retours pour Arles, dans la journée.
        pronunciation: duh zah-lay ruh-toor poor ahrl, dahn lah zhoor-nay
        english: Two day returns to Arles.
        responses:
          - target: C’est le train de Marseille.
            pronunciation: seh luh tran duh mahr-sehy
            meaning: It’s the Marseille train.
          - target: Vous y serez en vingt minutes.
            pronunciation: voo zee suh-ray ahn van mee-newt
            meaning: You’ll be there in twenty minutes.
      gard:
        target: Le car pour le pont du Gard part d’où ?
        pronunciation: luh kahr poor luh pohn dew gahr pahr doo
        english: Where does the Pont du Gard bus leave from?
        responses:
          - target: De la gare routière, à droite.
            pronunciation: duh lah gahr roo-tyehr, ah drwaht
            meaning: From the bus station, to the right.
          - target: À côté. Notez l’heure du retour.
            pronunciation: ah koh-tay, noh-tay luhr dew ruh-toor
            meaning: Next door. Note the return time.
      sorgue:
        target: Il y a un train le dimanche pour L’Isle-sur-la-Sorgue ?
        pronunciation: eel yah an tran luh dee-mahnsh poor leel sewr lah sorg
        english: Is there a Sunday train to L’Isle-sur-la-Sorgue?
        responses:
          - target: Oui, pour le marché, partez tôt.
            pronunciation: wee, poor luh mahr-shay, pahr-tay toh
            meaning: Yes. For the market, leave early.
          - target: Oui, mais ils sont peu nombreux.
            pronunciation: wee, meh eel sohn puh nohn-bruh
            meaning: Yes, but there aren’t many.
  gare-tgv:
    name: Gare d’Avignon TGV
    scenario: train_station
    position: [43.9217, 4.786]
    matchRadiusM: 250
    note: >-
      The high-speed station is outside town by the Durance. For the old town, ask for the train to “Avignon Centre” and check that your
      ticket covers it. For a hire car, follow “Location de voitures” out of the building.
    phrases:
      centre:
        target: Mon billet est valable dans la navette pour le centre-ville ?
        pronunciation: mohn bee-yeh eh vah-lahbl dahn lah nah-veht poor luh sahntr veel
        english: Is my ticket valid on the shuttle into town?
        responses:
          - target: S’il indique Avignon Centre.
            pronunciation: seel an-deek ah-vee-nyohn sahntr
            meaning: If it says Avignon Centre.
          - target: Non, prenez-en un à la borne.
            pronunciation: nohn, pruh-nay zahn an ah lah born
            meaning: No, get one from the machine.
      luberon:
        target: Je pars dans le Luberon, où sont les loueurs de voitures ?
        pronunciation: zhuh pahr dahn luh lew-buh-rohn, oo sohn lay loo-uhr duh vwah-tewr
        english: I’m heading for the Luberon. Where is the car hire?
        responses:
          - target: Dehors, sur le parvis.
            pronunciation: duh-or, sewr luh pahr-vee
            meaning: Outside, on the forecourt.
          - target: Suivez le panneau avec la clé.
            pronunciation: swee-vay luh pah-noh ah-vehk lah klay
            meaning: Follow the sign with the key.
      mistral:
        target: On peut attendre à l’abri du mistral ?
        pronunciation: ohn puh ah-tahndr ah lah-bree dew mees-trahl
        english: Can we wait out of the mistral?
        responses:
          - target: Oui, sortez au dernier moment.
            pronunciation: wee, sor-tay oh dehr-nyay moh-mahn
            meaning: Yes, go out at the last moment.
          - target: Restez dans le hall jusqu’à l’annonce.
            pronunciation: rehs-tay dahn luh ohl zhews-kah lah-nohns
            meaning: Stay in the hall until the announcement.
      remy:
        target: Un taxi peut m’emmener à Saint-Rémy ?
        pronunciation: an tahk-see puh mahnm-nay ah san ray-mee
        english: Can a taxi take me to Saint-Rémy?
        responses:
          - target: Oui, c’est à vingt-cinq minutes.
            pronunciation: wee, seh tah vant-sank mee-newt
            meaning: Yes, it’s twenty-five minutes away.
          - target: Oui, demandez le prix avant.
            pronunciation: wee, duh-mahn-day luh pree ah-vahn
            meaning: Yes, ask the price first.
