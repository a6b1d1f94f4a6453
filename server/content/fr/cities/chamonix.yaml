name: Chamonix
countryCode: FR
position: [45.9237, 6.8694]
radiusKm: 12
venues:
  aiguille-du-midi:
    name: Téléphérique de l’Aiguille du Midi
    englishName: Aiguille du Midi Cable Car
    kind: Cable Car
    scenario: boat_cable_car
    position: [45.9183, 6.8702]
    matchRadiusM: 90
    note: >-
      Two cable cars climb to nearly 3,800 metres, where it can freeze in August. Book a time, bring sunglasses and move slowly at the top.
      It is not for infants.
    phrases:
      clear:
        target: Le sommet est dégagé ce matin ?
        pronunciation: luh soh-meh eh day-gah-zhay suh mah-tan
        english: Is the summit clear this morning?
        responses:
          - target: Oui, grand beau au-dessus des nuages.
            pronunciation: wee, grahn boh oh duh-sew day new-ahzh
            meaning: Yes, glorious above the clouds.
          - target: Non, regardez la webcam avant de payer.
            pronunciation: nohn, ruh-gahr-day lah wehb-kahm ah-vahn duh pay-yay
            meaning: No, look at the webcam before you pay.
      void:
        target: Où est la cage de verre, le Pas dans le vide ?
        pronunciation: oo eh lah kahzh duh vehr, luh pah dahn luh veed
        english: Where’s the glass box, the Step into the Void?
        responses:
          - target: Sur la terrasse du haut, par l’ascenseur.
            pronunciation: sewr lah teh-rahs dew oh, pahr lah-sahn-suhr
            meaning: On the top terrace, by the lift.
          - target: Là-haut, il y a une heure de queue.
            pronunciation: lah oh, eel yah ewn uhr duh kuh
            meaning: At the top. There’s an hour’s queue.
      altitude:
        target: L’altitude me donne mal à la tête.
        pronunciation: lahl-tee-tewd muh don mahl ah lah teht
        english: The altitude is giving me a headache.
        responses:
          - target: Redescendez par la prochaine benne.
            pronunciation: ruh-day-sahn-day pahr lah proh-shehn behn
            meaning: Go down on the next car.
          - target: Asseyez-vous, j’appelle un secouriste.
            pronunciation: ah-say-yay voo, zhah-pehl an suh-koo-reest
            meaning: Sit down, I’ll call a first-aider.
      italy:
        target: La télécabine vers l’Italie tourne aujourd’hui ?
        pronunciation: lah tay-lay-kah-been vehr lee-tah-lee toorn oh-zhoor-dwee
        english: Is the gondola across to Italy running today?
        responses:
          - target: Oui, c’est un billet en plus.
            pronunciation: wee, seh tan bee-yeh ahn plews
            meaning: Yes, it’s an extra ticket.
          - target: Non, elle n’ouvre qu’en été.
            pronunciation: nohn, ehl noovr kahn nay-tay
            meaning: No, it only opens in summer.
      vallee-blanche:
        target: Il faut un guide pour la vallée Blanche ?
        pronunciation: eel foh tan geed poor lah vah-lay blahnsh
        english: Do I need a guide for the Vallée Blanche?
        responses:
          - target: Oui, n’y allez pas sans.
            pronunciation: wee, nee ah-lay pah sahn
            meaning: Yes, don’t go without one.
          - target: C’est un glacier, avec des crevasses.
            pronunciation: seh tan glah-syay, ah-vehk day kruh-vahs
            meaning: It’s a glacier, with crevasses.
  montenvers:
    name: Gare du Montenvers
    englishName: Montenvers Mer de Glace Railway
    scenario: train_station
    position: [45.9225, 6.8755]
    matchRadiusM: 70
    note: >-
      A red rack railway climbs from here to the Mer de Glace glacier. Its station is behind the main-line one, over the footbridge. Ask
      whether “la grotte de glace” is open before you pay, and note the last train down.
    phrases:
      cave:
        target: La grotte de glace est ouverte ?
        pronunciation: lah grot duh glahs eh too-vehrt
        english: Is the ice cave open?
        responses:
          - target: Oui, elle est comprise.
            pronunciation: wee, ehl eh kohn-preez
            meaning: Yes, it’s included.
          - target: Non, on la retaille.
            pronunciation: nohn, ohn lah ruh-tahy
            meaning: No, it’s being recut.
      steps:
        target: Il y a beaucoup de marches jusqu’au glacier ?
        pronunciation: eel yah boh-koo duh mahrsh zhews-koh glah-syay
        english: Are there many steps down to the glacier?
        responses:
          - target: Oui, même après la télécabine.
            pronunciation: wee, mehm ah-preh lah tay-lay-kah-been
            meaning: Yes, even after the gondola.
          - target: Un peu plus chaque année, il fond.
            pronunciation: an puh plews shahk ah-nay, eel fohn
            meaning: A few more each year, as it melts.
      side:
        target: De quel côté s’asseoir dans le train rouge ?
        pronunciation: duh kehl koh-tay sah-swahr dahn luh tran roozh
        english: Which side should we sit on the red train?
        responses:
          - target: À gauche en montant.
            pronunciation: ah gohsh ahn mohn-tahn
            meaning: On the left going up.
          - target: Côté vallée, pour la vue.
            pronunciation: koh-tay vah-lay, poor lah vew
            meaning: The valley side, for the view.
      walk:
        target: On peut redescendre du Montenvers à pied ?
        pronunciation: ohn puh ruh-day-sahndr dew mohn-tahn-vehr ah pyay
        english: Can we walk down from Montenvers?
        responses:
          - target: Oui, en deux heures, bien chaussés.
            pronunciation: wee, ahn duh zuhr, byan shoh-say
            meaning: Yes, in two hours, with good boots.
          - target: Pas avec la neige.
            pronunciation: pah ah-vehk lah nehzh
            meaning: Not with the snow.
  brevent:
    name: Télécabine de Planpraz
    englishName: Planpraz Gondola
    scenario: boat_cable_car
    position: [45.924, 6.863]
    matchRadiusM: 90
    note: >-
      The Brévent lifts climb the sunny side of the valley, facing Mont Blanc. The base station is at the top of a very steep street. Say
      “Planpraz” for the halfway station or “le sommet” for the top, and ask whether it is in cloud before paying.
    phrases:
      top:
        target: Le billet va jusqu’au sommet du Brévent ?
        pronunciation: luh bee-yeh vah zhews-koh soh-meh dew bray-vahn
        english: Does the ticket go to the top of Le Brévent?
        responses:
          - target: Oui, changez à Planpraz.
            pronunciation: wee, shahn-zhay ah plahn-prah
            meaning: Yes, change at Planpraz.
          - target: Le haut est fermé aujourd’hui.
            pronunciation: luh oh eh fehr-may oh-zhoor-dwee
            meaning: The top section is closed today.
      link:
        target: On peut passer à la Flégère à skis ?
        pronunciation: ohn puh pah-say ah lah flay-zhehr ah skee
        english: Can we ski across to La Flégère?
        responses:
          - target: Oui, par le téléphérique de liaison.
            pronunciation: wee, pahr luh tay-lay-fay-reek duh lyeh-zohn
            meaning: Yes, using the link cable car.
          - target: Pas aujourd’hui, prenez le bus.
            pronunciation: pah oh-zhoor-dwee, pruh-nay luh bews
            meaning: Not today, take the bus.
      paragliding:
        target: D’où décollent les parapentes ?
        pronunciation: doo day-kol lay pah-rah-pahnt
        english: Where do the paragliders take off?
        responses:
          - target: Juste à côté de l’arrivée.
            pronunciation: zhewst ah koh-tay duh lah-ree-vay
            meaning: Right beside the top station.
          - target: De Planpraz. Vous avez un moniteur ?
            pronunciation: duh plahn-prah, voo zah-vay an moh-nee-tuhr
            meaning: From Planpraz. Do you have an instructor?
      which-peak:
        isSmallTalk: true
        target: Lequel de ces sommets est le mont Blanc ?
        pronunciation: luh-kehl duh say soh-meh eh luh mohn blahn
        english: Which of those peaks is Mont Blanc?
        responses:
          - target: Le dôme tout rond, en arrière.
            pronunciation: luh dohm too rohn, ahn nah-ryehr
            meaning: The rounded dome at the back.
          - target: Pas le pointu, celui qui paraît plus bas.
            pronunciation: pah luh pwan-tew, suh-lwee kee pah-reh plew bah
            meaning: Not the pointed one, the one that looks lower.
  flegere:
    name: La Flégère
    scenario: boat_cable_car
    position: [45.9415, 6.8855]
    matchRadiusM: 110
    note: >-
      The gondola from Les Praz serves skiers in winter and the walk to Lac Blanc in summer. Ask about the path and the last gondola down
      before you set off.
    phrases:
      last:
        answerInput: time
        target: Quand part la dernière cabine pour Les Praz ?
        pronunciation: kahn pahr lah dehr-nyehr kah-been poor lay prah
        english: When is the last gondola down to Les Praz?
        responses:
          - target: À dix-sept heures, ne la ratez pas.
            pronunciation: ah dee-seht uhr, nuh lah rah-tay pah
            meaning: At five. Don’t miss it.
          - target: Plus tôt s’il y a de l’orage.
            pronunciation: plew toh seel yah duh loh-rahzh
            meaning: Earlier if there’s a storm.
      lac-blanc:
        answerInput: number
        target: Le lac Blanc est à combien d’heures de marche ?
        pronunciation: luh lahk blahn eh tah kohn-byan duhr duh mahrsh
        english: How many hours’ walk is Lac Blanc?
        responses:
          - target: Près de deux heures, à l’aller.
            pronunciation: preh duh duh zuhr, ah lah-lay
            meaning: Nearly two hours to get there.
          - target: Un peu moins depuis l’Index.
            pronunciation: an puh mwan duh-pwee lan-dehks
            meaning: A little less from the Index lift.
      snow:
        target: Il reste des névés sur le sentier ?
        pronunciation: eel rehst day nay-vay sewr luh sahn-tyay
        english: Are there still snow patches on the path?
        responses:
          - target: Oui, il faut des bâtons et des crampons.
            pronunciation: wee, eel foh day bah-tohn ay day krahn-pohn
            meaning: Yes, you need poles and crampons.
          - target: Non, tout a fondu.
            pronunciation: nohn, too tah fohn-dew
            meaning: No, it’s all melted.
      dog:
        target: Mon chien peut entrer dans la réserve des Aiguilles Rouges ?
        pronunciation: mohn shyan puh ahn-tray dahn lah ray-zehrv day zeh-gweey roozh
        english: Can my dog go into the Aiguilles Rouges reserve?
        responses:
          - target: Non, même en laisse.
            pronunciation: nohn, mehm ahn lehs
            meaning: No, not even on a lead.
          - target: Non, à cause des bouquetins.
            pronunciation: nohn, ah kohz day book-tan
            meaning: No, because of the ibex.
  grands-montets:
    name: Les Grands Montets
    scenario: ski_resort
    position: [45.979, 6.9265]
    matchRadiusM: 250
    note: >-
      The north-facing slopes above Argentière are steep and hold their snow late. Ask “Quelles remontées sont ouvertes ?” before buying a
      pass, as wind shuts the upper lifts. Beyond the markers lies crevassed glacier, so go there only with a mountain guide.
    phrases:
      level:
        target: Il y a des pistes faciles à Lognan ?
        pronunciation: eel yah day peest fah-seel ah loh-nyahn
        english: Are there easy runs at Lognan?
        responses:
          - target: Très peu, c’est raide.
            pronunciation: treh puh, seh rehd
            meaning: Very few, it’s steep.
          - target: Pour débuter, allez plutôt au Tour.
            pronunciation: poor day-bew-tay, ah-lay plew-toh oh toor
            meaning: For beginners, Le Tour is better.
      home-run:
        target: La Pierre à Ric est ouverte jusqu’en bas ?
        pronunciation: lah pyehr ah reek eh too-vehrt zhews-kahn bah
        english: Is the Pierre à Ric run open to the bottom?
        responses:
          - target: Oui, mais elle est chargée le soir.
            pronunciation: wee, meh ehl eh shahr-zhay luh swahr
            meaning: Yes, but it’s crowded at the end of the day.
          - target: Non, il manque de neige.
            pronunciation: nohn, eel mahnk duh nehzh
            meaning: No, there isn’t enough snow.
      bochard:
        target: Bochard ouvre après les déclenchements ?
        pronunciation: boh-shahr oovr ah-preh lay day-klahnsh-mahn
        english: Will the Bochard lift open after the avalanche blasting?
        responses:
          - target: Vers dix heures, si tout va bien.
            pronunciation: vehr dee zuhr, see too vah byan
            meaning: Around ten, all being well.
          - target: On attend le feu vert des pisteurs.
            pronunciation: ohn nah-tahn luh fuh vehr day pees-tuhr
            meaning: We’re waiting for the patrol’s go-ahead.
      transceiver:
        target: Où est-ce que je peux tester mon détecteur d’avalanche ?
        pronunciation: oo ehs kuh zhuh puh tehs-tay mohn day-tehk-tuhr dah-vah-lahnsh
        english: Where can I test my avalanche transceiver?
        responses:
          - target: Demandez au poste des pisteurs.
            pronunciation: duh-mahn-day oh post day pees-tuhr
            meaning: Ask at the ski patrol post.
          - target: Là-haut. Vous avez pelle et sonde ?
            pronunciation: lah oh, voo zah-vay pehl ay sohnd
            meaning: At the top. Do you have a shovel and probe?
  les-houches:
    name: Téléphérique de Bellevue
    englishName: Bellevue Cable Car
    scenario: boat_cable_car
    position: [45.89, 6.7895]
    matchRadiusM: 110
    note: >-
      Les Houches has the valley’s tree-lined runs, which are the best choice in bad weather. Say “lay zoosh”, and tell the cashier whether
      you want Bellevue or Prarion, as the two lifts start in different places. On foot, ask for “un billet piéton”.
    phrases:
      tour:
        target: Un aller simple, je pars pour le tour du Mont-Blanc.
        pronunciation: an nah-lay sanpl, zhuh pahr poor luh toor dew mohn blahn
        english: One way, I’m starting the Tour du Mont Blanc.
        responses:
          - target: Vous passez par le col de Tricot ?
            pronunciation: voo pah-say pahr luh kol duh tree-koh
            meaning: Are you going over the Col de Tricot?
          - target: Méfiez-vous, orages cet après-midi.
            pronunciation: may-fyay voo, oh-rahzh seht ah-preh mee-dee
            meaning: Be careful, storms are due this afternoon.
      kandahar:
        target: La Verte des Houches est vraiment une verte ?
        pronunciation: lah vehrt day zoosh eh vreh-mahn ewn vehrt
        english: Is the Verte des Houches really a green run?
        responses:
          - target: Non, c’est une noire !
            pronunciation: nohn, seh tewn nwahr
            meaning: No, it’s a black!
          - target: Non, c’est la piste de Coupe du monde.
            pronunciation: nohn, seh lah peest duh koop dew mohnd
            meaning: No, it’s the World Cup downhill.
      tramway:
        target: On rejoint le tramway du Mont-Blanc là-haut ?
        pronunciation: ohn ruh-zhwan luh trahm-weh dew mohn blahn lah oh
        english: Can we join the Mont Blanc tramway at the top?
        responses:
          - target: Oui, à quelques minutes à pied.
            pronunciation: wee, ah kehl-kuh mee-newt ah pyay
            meaning: Yes, a few minutes’ walk away.
          - target: Oui, mais réservez votre place.
            pronunciation: wee, meh ray-zehr-vay votr plahs
            meaning: Yes, but book your seat.
      trees:
        target: On y voit mieux dans les sapins, par ce brouillard ?
        pronunciation: ohn nee vwah myuh dahn lay sah-pan, pahr suh broo-yahr
        english: Is visibility better among the trees in this fog?
        responses:
          - target: Oui, restez sur les pistes du bas.
            pronunciation: wee, rehs-tay sewr lay peest dew bah
            meaning: Yes, stay on the lower runs.
          - target: Oui, toute la vallée vient ici.
            pronunciation: wee, toot lah vah-lay vyan ee-see
            meaning: Yes, the whole valley comes here.
  cristaux:
    name: Musée des Cristaux
    englishName: Crystal Museum
    scenario: museum
    position: [45.9243, 6.8675]
    matchRadiusM: 45
    note: >-
      Crystal hunters were among the first to climb these mountains, and their finds are shown behind the church. Ask the attendant which
      pieces come from the Mont Blanc range.
    phrases:
      fluorite:
        target: Où sont les fluorines roses ?
        pronunciation: oo sohn lay flew-oh-reen rohz
        english: Where are the pink fluorites?
        responses:
          - target: Dans la salle du Mont-Blanc.
            pronunciation: dahn lah sahl dew mohn blahn
            meaning: In the Mont Blanc room.
          - target: Là, ce sont les plus recherchées.
            pronunciation: lah, suh sohn lay plew ruh-shehr-shay
            meaning: There. They’re the most sought after.
      collect:
        target: On a le droit de ramasser des cristaux ?
        pronunciation: ohn nah luh drwah duh rah-mah-say day krees-toh
        english: Are you allowed to collect crystals?
        responses:
          - target: Il faut se déclarer en mairie.
            pronunciation: eel foh suh day-klah-ray ahn meh-ree
            meaning: You have to register at the town hall.
          - target: C’est très réglementé.
            pronunciation: seh treh ray-gluh-mahn-tay
            meaning: It’s strictly regulated.
      smoky:
        isSmallTalk: true
        target: Pourquoi ce quartz est fumé ?
        pronunciation: poor-kwah suh kwahrts eh few-may
        english: Why is this quartz smoky?
        responses:
          - target: À cause de la radioactivité du granit.
            pronunciation: ah kohz duh lah rah-dyoh-ahk-tee-vee-tay dew grah-neet
            meaning: Because of the granite’s natural radioactivity.
          - target: Plus on monte, plus il est sombre.
            pronunciation: plew zohn mohnt, plew zeel eh sohnbr
            meaning: The higher you go, the darker it is.
      hunters:
        isSmallTalk: true
        target: Il y a encore des cristalliers ?
        pronunciation: eel yah ahn-kor day krees-tah-lyay
        english: Are there still crystal hunters?
        responses:
          - target: Oui, quelques dizaines.
            pronunciation: wee, kehl-kuh dee-zehn
            meaning: Yes, a few dozen.
          - target: Oui, et c’est très dangereux.
            pronunciation: wee, ay seh treh dahnzh-ruh
            meaning: Yes, and it’s very dangerous.
  caleche:
    name: La Calèche
    scenario: restaurant
    position: [45.9228, 6.869]
    matchRadiusM: 35
    note: >-
      Old skis, bells and copper pans fill this Savoyard restaurant, run by one family since 1946. Book for winter evenings. Fondue and
      raclette are often for two or more, so agree as a table and ask “C’est pour deux minimum ?” before ordering.
    phrases:
      tartiflette:
        target: Une tartiflette au reblochon, avec une salade.
        pronunciation: ewn tahr-tee-fleht oh ruh-bloh-shohn, ah-vehk ewn sah-lahd
        english: A Reblochon tartiflette, with a salad.
        responses:
          - target: Il y a des lardons, ça va ?
            pronunciation: eel yah day lahr-dohn, sah vah
            meaning: It has bacon in it. Is that all right?
          - target: Un verre d’apremont avec ?
            pronunciation: an vehr dah-pruh-mohn ah-vehk
            meaning: A glass of Apremont with it?
      raclette:
        target: La raclette, c’est la demi-meule à table ?
        pronunciation: lah rah-kleht, seh lah duh-mee muhl ah tahbl
        english: Is the raclette a half wheel at the table?
        responses:
          - target: Oui, vous raclez vous-mêmes.
            pronunciation: wee, voo rah-klay voo mehm
            meaning: Yes, you scrape it yourselves.
          - target: Oui, pour deux personnes minimum.
            pronunciation: wee, poor duh pehr-son mee-nee-mom
            meaning: Yes, for at least two people.
      genepi:
        target: Deux génépis, pour digérer.
        pronunciation: duh zhay-nay-pee, poor dee-zhay-ray
        english: Two génépi liqueurs, to help it down.
        responses:
          - target: C’est une plante de nos montagnes.
            pronunciation: seh tewn plahnt duh noh mohn-tahny
            meaning: It’s a plant from our mountains.
          - target: Secs ou sur glace ?
            pronunciation: sehk oo sewr glahs
            meaning: Neat or with ice?
      bobsleigh:
        isSmallTalk: true
        target: Ce bobsleigh date des Jeux de mille neuf cent vingt-quatre ?
        pronunciation: suh bob-slehg daht day zhuh duh meel nuhf sahn vant-kahtr
        english: Is that bobsleigh from the 1924 Games?
        responses:
          - target: Oui, les premiers Jeux d’hiver.
            pronunciation: wee, lay pruh-myay zhuh dee-vehr
            meaning: Yes, the first Winter Olympics.
          - target: Il est de cette époque, oui.
            pronunciation: eel eh duh seht ay-pok, wee
            meaning: It’s from that period, yes.
  albert-premier:
    name: Hameau Albert 1er
    scenario: hotel
    position: [45.925, 6.8738]
    matchRadiusM: 70
    note: >-
      The Carrier family has run this hotel since 1903. Read the “1er” on its sign as “premier”. The rooms and dining rooms are spread over
      several buildings, so give reception your booking name and ask where ski boots should be left.
    phrases:
      farm:
        target: Ma chambre est à la Ferme ou dans l’hôtel ?
        pronunciation: mah shahnbr eh tah lah fehrm oo dahn loh-tehl
        english: Is my room in the farmhouse or the main hotel?
        responses:
          - target: À la Ferme, près de la piscine.
            pronunciation: ah lah fehrm, preh duh lah pee-seen
            meaning: In the farmhouse, by the pool.
          - target: Dans l’hôtel, face au mont Blanc.
            pronunciation: dahn loh-tehl, fahs oh mohn blahn
            meaning: In the hotel, facing Mont Blanc.
      guide:
        target: Vous pouvez nous trouver un guide de haute montagne ?
        pronunciation: voo poo-vay noo troo-vay an geed duh oht mohn-tahny
        english: Can you find us a mountain guide?
        responses:
          - target: J’appelle la Compagnie des guides.
            pronunciation: zhah-pehl lah kohn-pah-nyee day geed
            meaning: I’ll ring the guides’ company.
          - target: Pour quelle course ?
            pronunciation: poor kehl koors
            meaning: For which route?
      early:
        target: On part à l’aube pour l’Aiguille, on peut avoir un petit déjeuner ?
        pronunciation: ohn pahr ah lohb poor leh-gweey, ohn puh ah-vwahr an puh-tee day-zhuh-nay
        english: We leave at dawn for the Aiguille. Can we get breakfast?
        responses:
          - target: On vous prépare un plateau.
            pronunciation: ohn voo pray-pahr an plah-toh
            meaning: We’ll leave you a tray.
          - target: Commandez-le ce soir.
            pronunciation: koh-mahn-day luh suh swahr
            meaning: Order it this evening.
      carrier:
        target: Une table à la Maison Carrier pour ce soir ?
        pronunciation: ewn tahbl ah lah meh-zohn kah-ryay poor suh swahr
        english: A table at the Maison Carrier for tonight?
        responses:
          - target: Oui, près de la cheminée.
            pronunciation: wee, preh duh lah shuh-mee-nay
            meaning: Yes, by the fireplace.
          - target: C’est son jour de fermeture.
            pronunciation: seh sohn zhoor duh fehr-muh-tewr
            meaning: It’s closed today.
  gare:
    name: Gare de Chamonix-Mont-Blanc
    scenario: train_station
    position: [45.9228, 6.8738]
    matchRadiusM: 60
    note: >-
      The narrow-gauge Mont-Blanc Express links the valley’s villages and continues into Switzerland. Some halts are request stops, so tell
      the conductor where you are going.
    phrases:
      guest-card:
        target: La carte d’hôte est valable dans ce train ?
        pronunciation: lah kahrt doht eh vah-lahbl dahn suh tran
        english: Is the guest card valid on this train?
        responses:
          - target: Entre Servoz et Vallorcine.
            pronunciation: ahntr sehr-voh ay vah-lor-seen
            meaning: Between Servoz and Vallorcine.
          - target: Pas jusqu’en Suisse.
            pronunciation: pah zhews-kahn swees
            meaning: Not into Switzerland.
      martigny:
        target: Pour Martigny, on change à Vallorcine ?
        pronunciation: poor mahr-tee-nyee, ohn shahnzh ah vah-lor-seen
        english: For Martigny, do we change at Vallorcine?
        responses:
          - target: Oui, sur le même quai.
            pronunciation: wee, sewr luh mehm keh
            meaning: Yes, on the same platform.
          - target: Oui, ayez votre passeport.
            pronunciation: wee, ay-yay votr pahs-por
            meaning: Yes, have your passport with you.
      request:
        target: Il faut demander l’arrêt aux Tines ?
        pronunciation: eel foh duh-mahn-day lah-reh oh teen
        english: Is Les Tines a request stop?
        responses:
          - target: Appuyez sur le bouton, par sécurité.
            pronunciation: ah-pwee-yay sewr luh boo-tohn, pahr say-kew-ree-tay
            meaning: Press the button, to be safe.
          - target: C’est annoncé dans le train.
            pronunciation: seh tah-nohn-say dahn luh tran
            meaning: It’s announced on the train.
      paris:
        target: La correspondance pour Paris, c’est à Saint-Gervais ?
        pronunciation: lah koh-rehs-pohn-dahns poor pah-ree, seh tah san zhehr-veh
        english: Is the Paris connection at Saint-Gervais?
        responses:
          - target: Oui, au Fayet.
            pronunciation: wee, oh fah-yeh
            meaning: Yes, at Le Fayet.
          - target: Oui, puis souvent à Bellegarde.
            pronunciation: wee, pwee soo-vahn ah behl-gahrd
            meaning: Yes, and often again at Bellegarde.
