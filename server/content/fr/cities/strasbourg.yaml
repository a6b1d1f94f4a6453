name: Strasbourg
countryCode: FR
position: [48.5839, 7.7455]
radiusKm: 12
venues:
  cathedrale:
    name: Cathédrale Notre-Dame de Strasbourg
    englishName: Strasbourg Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [48.5818, 7.7509]
    matchRadiusM: 70
    note: >-
      The pink sandstone cathedral was the world’s tallest building for two centuries. It is cleared late in the morning for the ticketed
      showing of the astronomical clock. Ask about “l’horloge astronomique” at the side door. For “la plateforme”, the rooftop climb, join
      its separate queue outside.
    phrases:
      platform:
        target: Où commence la montée à la plateforme ?
        pronunciation: oo koh-mahns lah mohn-tay ah lah plaht-form
        english: Where does the climb to the platform start?
        responses:
          - target: Place du Château, à droite.
            pronunciation: plahs dew shah-toh, ah drwaht
            meaning: On Place du Château, to the right.
          - target: Dehors. Il y a trois cent trente marches.
            pronunciation: duh-or, eel yah trwah sahn trahnt mahrsh
            meaning: Outside. There are three hundred and thirty steps.
      apostles:
        answerInput: time
        target: À quelle heure défilent les apôtres de l’horloge ?
        pronunciation: ah kehl uhr day-feel lay zah-pohtr duh lor-lozh
        english: When do the clock’s apostles parade?
        responses:
          - target: À midi et demi.
            pronunciation: ah mee-dee ay duh-mee
            meaning: At half past twelve.
          - target: Une fois par jour, entrez côté sud.
            pronunciation: ewn fwah pahr zhoor, ahn-tray koh-tay sewd
            meaning: Once a day. Come in on the south side.
      angels:
        target: Où est le pilier des Anges ?
        pronunciation: oo eh luh pee-lyay day zahnzh
        english: Where’s the Pillar of Angels?
        responses:
          - target: Juste devant l’horloge.
            pronunciation: zhewst duh-vahn lor-lozh
            meaning: Right in front of the clock.
          - target: Dans le transept sud.
            pronunciation: dahn luh trahn-sehpt sewd
            meaning: In the south transept.
      dog:
        target: Je cherche le petit chien sculpté sur la chaire.
        pronunciation: zhuh shehrsh luh puh-tee shyan skewl-tay sewr lah shehr
        english: I’m looking for the little dog carved on the pulpit.
        responses:
          - target: En bas de l’escalier, il dort.
            pronunciation: ahn bah duh lehs-kah-lyay, eel dor
            meaning: At the foot of the steps, asleep.
          - target: Là, tout usé par les caresses.
            pronunciation: lah, too tew-zay pahr lay kah-rehs
            meaning: There, worn smooth by stroking.
      spire:
        isSmallTalk: true
        target: Pourquoi il n’y a qu’une flèche ?
        pronunciation: poor-kwah eel nyah kewn flehsh
        english: Why is there only one spire?
        responses:
          - target: L’argent a manqué, et la mode a passé.
            pronunciation: lahr-zhahn ah mahn-kay, ay lah mod ah pah-say
            meaning: The money ran out and the fashion passed.
          - target: On dit que le sol n’aurait pas tenu.
            pronunciation: ohn dee kuh luh sol noh-reh pah tuh-new
            meaning: They say the ground wouldn’t have held.
  rohan:
    name: Palais Rohan
    englishName: Rohan Palace
    kind: Palace
    scenario: museum
    position: [48.581, 7.7523]
    matchRadiusM: 55
    note: >-
      The prince-bishops’ palace holds three museums, one on each level. Say which you want at the desk.
    phrases:
      three:
        target: Un billet couvre les trois musées du palais ?
        pronunciation: an bee-yeh koovr lay trwah mew-zay dew pah-leh
        english: Does one ticket cover the palace’s three museums?
        responses:
          - target: Prenez le pass à la journée.
            pronunciation: pruh-nay luh pahs ah lah zhoor-nay
            meaning: Get the day pass.
          - target: Non, c’est un billet par musée.
            pronunciation: nohn, seh tan bee-yeh pahr mew-zay
            meaning: No, it’s one ticket per museum.
      cardinals:
        target: Où sont les appartements des cardinaux ?
        pronunciation: oo sohn lay zah-pahr-tuh-mahn day kahr-dee-noh
        english: Where are the cardinals’ apartments?
        responses:
          - target: Aux Arts décoratifs, à ce niveau.
            pronunciation: oh zahr day-koh-rah-teef, ah suh nee-voh
            meaning: In Decorative Arts, on this level.
          - target: Côté rivière, en enfilade.
            pronunciation: koh-tay ree-vyehr, ahn nahn-fee-lahd
            meaning: On the river side, one after another.
      belle:
        target: Je viens voir La Belle Strasbourgeoise.
        pronunciation: zhuh vyan vwahr lah behl strahz-boor-zhwahz
        english: I’ve come to see La Belle Strasbourgeoise.
        responses:
          - target: La dame au grand chapeau ? En haut.
            pronunciation: lah dahm oh grahn shah-poh, ahn oh
            meaning: The lady in the big hat? Upstairs.
          - target: Elle est aux Beaux-Arts.
            pronunciation: ehl eh toh boh zahr
            meaning: She’s in the fine art museum.
      boats:
        target: Les bateaux partent derrière le palais ?
        pronunciation: lay bah-toh pahrt deh-ryehr luh pah-leh
        english: Do the boats leave from behind the palace?
        responses:
          - target: Oui, l’embarcadère est sur l’Ill.
            pronunciation: wee, lahn-bahr-kah-dehr eh sewr leel
            meaning: Yes, the landing stage is on the Ill.
          - target: Oui, réservez votre créneau.
            pronunciation: wee, ray-zehr-vay votr kray-noh
            meaning: Yes, book a time slot.
  oeuvre-notre-dame:
    name: Musée de l’Œuvre Notre-Dame
    scenario: museum
    position: [48.5809, 7.7514]
    matchRadiusM: 35
    note: >-
      The cathedral’s original statues and glass are kept in the house of its masons. The rooms wind through several old buildings. Follow
      “sens de la visite”, and ask the desk about “les dessins”, as the builders’ drawings are shown only at set times.
    phrases:
      drawings-booking:
        target: Il faut s’inscrire pour la salle des dessins ?
        pronunciation: eel foh san-skreer poor lah sahl day day-san
        english: Do we need to sign up for the drawings room?
        responses:
          - target: Oui, c’est en petit groupe.
            pronunciation: wee, seh tahn puh-tee groop
            meaning: Yes, it’s in small groups.
          - target: Elle n’ouvre pas aujourd’hui, désolée.
            pronunciation: ehl noovr pah oh-zhoor-dwee, day-zoh-lay
            meaning: It isn’t opening today, sorry.
      synagogue:
        target: Où sont les statues de l’Église et de la Synagogue ?
        pronunciation: oo sohn lay stah-tew duh lay-gleez ay duh lah see-nah-gog
        english: Where are the statues of Church and Synagogue?
        responses:
          - target: Dans la grande salle des sculptures.
            pronunciation: dahn lah grahnd sahl day skewl-tewr
            meaning: In the main sculpture hall.
          - target: Ici. Celles du portail sont des copies.
            pronunciation: ee-see, sehl dew por-tahy sohn day koh-pee
            meaning: Here. The ones on the portal are copies.
      drawings:
        target: On peut voir les dessins des bâtisseurs ?
        pronunciation: ohn puh vwahr lay day-san day bah-tee-suhr
        english: Can we see the builders’ drawings?
        responses:
          - target: Seulement à certaines heures.
            pronunciation: suhl-mahn ah sehr-tehn zuhr
            meaning: Only at certain times.
          - target: Ils craignent la lumière, il faut réserver.
            pronunciation: eel krehny lah lew-myehr, eel foh ray-zehr-vay
            meaning: They’re sensitive to light, so you must book.
      christ:
        target: Je cherche la tête de Wissembourg.
        pronunciation: zhuh shehrsh lah teht duh vee-sahn-boor
        english: I’m looking for the Wissembourg head.
        responses:
          - target: Avec les vitraux romans.
            pronunciation: ah-vehk lay vee-troh roh-mahn
            meaning: With the Romanesque glass.
          - target: Au début, elle est toute petite.
            pronunciation: oh day-bew, ehl eh toot puh-teet
            meaning: Near the start. It’s very small.
      masons:
        isSmallTalk: true
        target: Les tailleurs de pierre travaillent encore ?
        pronunciation: lay tah-yuhr duh pyehr trah-vahy ahn-kor
        english: Are the stonemasons still at work?
        responses:
          - target: Oui, depuis huit siècles.
            pronunciation: wee, duh-pwee wee syehkl
            meaning: Yes, for eight centuries now.
          - target: Oui, mais l’atelier ne se visite pas.
            pronunciation: wee, meh lah-tuh-lyay nuh suh vee-zeet pah
            meaning: Yes, but the workshop isn’t open to visitors.
  mamcs:
    name: Musée d’Art moderne et contemporain
    englishName: Museum of Modern and Contemporary Art
    scenario: museum
    position: [48.5795, 7.736]
    matchRadiusM: 100
    note: >-
      The glass museum stands by the Vauban dam at the edge of Petite France. Ask for “le musée d’art moderne” rather than trying the
      initials. Leave large bags at the cloakroom, and check with an attendant where to find the works of Doré and Arp, both born here.
    phrases:
      dore:
        target: Où est l’immense toile de Gustave Doré ?
        pronunciation: oo eh lee-mahns twahl duh gews-tahv doh-ray
        english: Where’s the huge Gustave Doré canvas?
        responses:
          - target: Elle a sa propre salle.
            pronunciation: ehl ah sah propr sahl
            meaning: It has its own room.
          - target: On la voit aussi depuis le balcon.
            pronunciation: ohn lah vwah oh-see duh-pwee luh bahl-kohn
            meaning: You can see it from the balcony too.
      arp:
        target: Vous avez beaucoup d’œuvres de Jean Arp ?
        pronunciation: voo zah-vay boh-koo duhvr duh zhahn ahrp
        english: Do you have much by Jean Arp?
        responses:
          - target: Oui, il est né ici.
            pronunciation: wee, eel eh nay ee-see
            meaning: Yes, he was born here.
          - target: Oui, et de Sophie Taeuber aussi.
            pronunciation: wee, ay duh soh-fee toy-behr oh-see
            meaning: Yes, and by Sophie Taeuber too.
      dam:
        target: La terrasse du barrage Vauban est ouverte ?
        pronunciation: lah teh-rahs dew bah-rahzh voh-bahn eh too-vehrt
        english: Is the terrace on the Vauban dam open?
        responses:
          - target: Oui, juste à côté.
            pronunciation: wee, zhewst ah koh-tay
            meaning: Yes, right next door.
          - target: Elle ferme à la tombée du jour.
            pronunciation: ehl fehrm ah lah tohn-bay dew zhoor
            meaning: It closes at dusk.
      horse:
        isSmallTalk: true
        target: C’est quoi, ce cheval sur le toit ?
        pronunciation: seh kwah, suh shuh-vahl sewr luh twah
        english: What’s that horse on the roof?
        responses:
          - target: Une sculpture de Paladino.
            pronunciation: ewn skewl-tewr duh pah-lah-dee-noh
            meaning: A sculpture by Paladino.
          - target: Un bronze, l’emblème du musée.
            pronunciation: an brohnz, lahn-blehm dew mew-zay
            meaning: A bronze, the museum’s emblem.
  parlement:
    name: Parlement européen
    englishName: European Parliament
    kind: Parliament
    scenario: museum
    position: [48.5975, 7.769]
    matchRadiusM: 200
    note: >-
      MEPs meet here for about four days a month. Visitors need an original passport or identity card. Have it ready for security, and ask
      for “l’hémicycle”. In the public gallery during a sitting, stay silent and do not applaud.
    phrases:
      gallery:
        target: On peut assister à la séance plénière ?
        pronunciation: ohn puh ah-sees-tay ah lah say-ahns play-nyehr
        english: Can we watch the plenary session?
        responses:
          - target: Oui, s’il reste des places en tribune.
            pronunciation: wee, seel rehst day plahs ahn tree-bewn
            meaning: Yes, if there’s room in the gallery.
          - target: Il n’y a pas de session cette semaine.
            pronunciation: eel nyah pah duh seh-syohn seht suh-mehn
            meaning: There’s no session this week.
      interpreting:
        target: Quel canal pour l’interprétation en anglais ?
        pronunciation: kehl kah-nahl poor lan-tehr-pray-tah-syohn ahn nahn-gleh
        english: Which channel has the English interpretation?
        responses:
          - target: Le canal deux.
            pronunciation: luh kah-nahl duh
            meaning: Channel two.
          - target: La liste est sur le siège.
            pronunciation: lah leest eh sewr luh syehzh
            meaning: The list is on the seat.
      council:
        target: Le Conseil de l’Europe, c’est le même bâtiment ?
        pronunciation: luh kohn-sehy duh luh-rop, seh luh mehm bah-tee-mahn
        english: Is the Council of Europe in the same building?
        responses:
          - target: Non, de l’autre côté de l’eau.
            pronunciation: nohn, duh lohtr koh-tay duh loh
            meaning: No, across the water.
          - target: Non, c’est une autre institution.
            pronunciation: nohn, seh tewn ohtr an-stee-tew-syohn
            meaning: No, it’s a different institution.
      tower:
        isSmallTalk: true
        target: Pourquoi la tour semble inachevée ?
        pronunciation: poor-kwah lah toor sahnbl ee-nahsh-vay
        english: Why does the tower look unfinished?
        responses:
          - target: Comme l’Europe, toujours en chantier.
            pronunciation: kom luh-rop, too-zhoor ahn shahn-tyay
            meaning: Like Europe, it’s always being built.
          - target: C’est voulu par les architectes.
            pronunciation: seh voo-lew pahr lay zahr-shee-tehkt
            meaning: The architects meant it to.
  orangerie:
    name: Parc de l’Orangerie
    kind: Park
    scenario: outdoor_sight
    position: [48.5915, 7.775]
    matchRadiusM: 350
    note: >-
      The city’s oldest park is where Alsace’s storks were brought back from near extinction. They nest freely on the roofs and trees. Ask
      for “les cigognes”, look up around the Pavillon Joséphine, and do not feed or chase any that land.
    phrases:
      storks:
        target: Où voit-on les nids de cigognes ?
        pronunciation: oo vwah tohn lay nee duh see-gony
        english: Where can we see the storks’ nests?
        responses:
          - target: Sur le pavillon Joséphine.
            pronunciation: sewr luh pah-vee-yohn zhoh-zay-feen
            meaning: On the Joséphine pavilion.
          - target: Levez la tête, dans les platanes.
            pronunciation: luh-vay lah teht, dahn lay plah-tahnn
            meaning: Look up, in the plane trees.
      rowing:
        target: Les barques passent près de la cascade ?
        pronunciation: lay bahrk pahs preh duh lah kahs-kahd
        english: Do the rowing boats go near the waterfall?
        responses:
          - target: Oui, gare aux éclaboussures.
            pronunciation: wee, gahr oh zay-klah-boo-sewr
            meaning: Yes, watch out for the spray.
          - target: Oui, mais elles ne sortent qu’en saison.
            pronunciation: wee, meh ehl nuh sort kahn seh-zohn
            meaning: Yes, but they’re only out in season.
      winter:
        isSmallTalk: true
        target: Les cigognes restent en hiver ?
        pronunciation: lay see-gony rehst ahn nee-vehr
        english: Do the storks stay in winter?
        responses:
          - target: Quelques-unes, oui.
            pronunciation: kehl-kuh zewn, wee
            meaning: A few do.
          - target: La plupart reviennent en février.
            pronunciation: lah plew-pahr ruh-vyehn ahn fay-vree-yay
            meaning: Most come back in February.
      clatter:
        isSmallTalk: true
        target: C’est quoi, ce claquement ?
        pronunciation: seh kwah, suh klahk-mahn
        english: What’s that clattering?
        responses:
          - target: Les cigognes, avec leur bec.
            pronunciation: lay see-gony, ah-vehk luhr behk
            meaning: The storks, with their bills.
          - target: C’est comme ça qu’elles se saluent.
            pronunciation: seh kom sah kehl suh sah-lew
            meaning: That’s how they greet each other.
  kammerzell:
    name: Maison Kammerzell
    scenario: restaurant
    position: [48.5819, 7.7497]
    matchRadiusM: 30
    note: >-
      The most ornate timber house in the city stands beside the cathedral. Its frescoed dining rooms are reached by a spiral stair. Say
      when you book if steps are difficult, and ask for “la choucroute aux trois poissons”, the house’s sauerkraut with fish.
    phrases:
      window:
        target: Vous auriez une table à l’étage, côté cathédrale ?
        pronunciation: voo zoh-ryay ewn tahbl ah lay-tahzh, koh-tay kah-tay-drahl
        english: Would you have a table upstairs, on the cathedral side?
        responses:
          - target: Oui, près des vitraux.
            pronunciation: wee, preh day vee-troh
            meaning: Yes, by the leaded windows.
          - target: Un groupe occupe l’étage.
            pronunciation: an groop oh-kewp lay-tahzh
            meaning: A group has the upper floor.
      fish:
        target: La choucroute aux trois poissons, s’il vous plaît.
        pronunciation: lah shoo-kroot oh trwah pwah-sohn, seel voo pleh
        english: The sauerkraut with three fish, please.
        responses:
          - target: Elle a été créée ici.
            pronunciation: ehl ah ay-tay kray-ay ee-see
            meaning: It was created here.
          - target: Un riesling pour l’accompagner ?
            pronunciation: an rees-leeng poor lah-kohn-pah-nyay
            meaning: A Riesling to go with it?
      kougelhopf:
        dietaryRestriction: alcohol
        target: Le kougelhopf glacé est arrosé ?
        pronunciation: luh koo-guh-lopf glah-say eh tah-roh-zay
        english: Is there alcohol on the iced kougelhopf?
        responses:
          - target: Oui, d’un peu d’eau-de-vie.
            pronunciation: wee, dan puh doh duh vee
            meaning: Yes, a little fruit brandy.
            suitability: unsuitable
          - target: Il y en a aussi dans les raisins.
            pronunciation: eel yahn nah oh-see dahn lay reh-zan
            meaning: There’s some in the raisins too.
            suitability: unsuitable
      frescoes:
        isSmallTalk: true
        target: Qui a peint les fresques de la salle ?
        pronunciation: kee ah pan lay frehsk duh lah sahl
        english: Who painted the frescoes in this room?
        responses:
          - target: Léo Schnug, un Alsacien.
            pronunciation: lay-oh shnoog, an nahl-zah-syan
            meaning: Léo Schnug, an Alsatian.
          - target: Un peintre d’ici, vers dix-neuf cent.
            pronunciation: an pantr dee-see, vehr deez-nuhf sahn
            meaning: A local painter, around 1900.
  chez-yvonne:
    name: Chez Yvonne
    scenario: restaurant
    position: [48.5826, 7.749]
    matchRadiusM: 35
    note: >-
      This is a winstub, a snug Alsatian wine room, and it dates from 1873. Wine comes in jugs and green-stemmed glasses. Book, greet the
      neighbours at your elbow, and ask for “un pichet de riesling”. Staff are used to explaining the Alsatian dish names.
    phrases:
      coq:
        target: Un coq au riesling avec des spaetzle.
        pronunciation: an kok oh rees-leeng ah-vehk day shpehts-luh
        english: Chicken in Riesling with spaetzle.
        responses:
          - target: Ce sont nos petites pâtes.
            pronunciation: suh sohn noh puh-teet paht
            meaning: They’re our little noodles.
          - target: Un pichet du même vin ?
            pronunciation: an pee-sheh dew mehm van
            meaning: A jug of the same wine?
      presskopf:
        target: Le presskopf, c’est du fromage de tête ?
        pronunciation: luh prehs-kopf, seh dew froh-mahzh duh teht
        english: Is presskopf brawn?
        responses:
          - target: Oui, en gelée, avec de la vinaigrette.
            pronunciation: wee, ahn zhuh-lay, ah-vehk duh lah vee-neh-greht
            meaning: Yes, in jelly, with vinaigrette.
          - target: Oui, servi froid.
            pronunciation: wee, sehr-vee frwah
            meaning: Yes, served cold.
      munster:
        target: Le munster est servi avec du cumin ?
        pronunciation: luh man-stehr eh sehr-vee ah-vehk dew kew-man
        english: Does the Munster come with caraway?
        responses:
          - target: Oui, à part.
            pronunciation: wee, ah pahr
            meaning: Yes, on the side.
          - target: Oui, essayez-le avec un gewurztraminer.
            pronunciation: wee, ay-say-yay luh ah-vehk an guh-vewrts-trah-mee-nehr
            meaning: Yes, try it with a Gewurztraminer.
      chirac:
        isSmallTalk: true
        target: Où s’asseyait le président Chirac ?
        pronunciation: oo sah-say-yeh luh pray-zee-dahn shee-rahk
        english: Where did President Chirac sit?
        responses:
          - target: Là, avec le chancelier Kohl.
            pronunciation: lah, ah-vehk luh shahn-suh-lyay kohl
            meaning: There, with Chancellor Kohl.
          - target: Regardez les photos dans l’escalier.
            pronunciation: ruh-gahr-day lay foh-toh dahn lehs-kah-lyay
            meaning: Look at the photos on the stairs.
  tanneurs:
    name: Maison des Tanneurs
    scenario: restaurant
    position: [48.5812, 7.7415]
    matchRadiusM: 40
    note: >-
      This tanners’ house of 1572 leans over the river in Petite France. Sauerkraut is the speciality, in very large helpings. Ask for a
      table “côté rivière” when you book, and think twice before ordering a starter.
    phrases:
      garnish:
        target: Quelles viandes garnissent la choucroute ?
        pronunciation: kehl vyahnd gahr-nees lah shoo-kroot
        english: Which meats come on the sauerkraut?
        responses:
          - target: Lard, saucisses et palette.
            pronunciation: lahr, soh-sees ay pah-leht
            meaning: Bacon, sausages and shoulder.
          - target: Que du porc, et beaucoup !
            pronunciation: kuh dew por, ay boh-koo
            meaning: All pork, and lots of it!
      river:
        target: On peut manger sur la galerie, au-dessus de l’Ill ?
        pronunciation: ohn puh mahn-zhay sewr lah gahl-ree, oh duh-sew duh leel
        english: Can we eat on the gallery above the river?
        responses:
          - target: S’il fait beau, oui.
            pronunciation: seel feh boh, wee
            meaning: If it’s fine, yes.
          - target: C’est complet, mais j’ai une table près de la fenêtre.
            pronunciation: seh kohn-pleh, meh zhay ewn tahbl preh duh lah fuh-nehtr
            meaning: It’s full, but I have a window table.
      horseradish:
        target: Vous avez du raifort pour les saucisses ?
        pronunciation: voo zah-vay dew reh-for poor lay soh-sees
        english: Do you have horseradish for the sausages?
        responses:
          - target: Oui, et de la moutarde douce.
            pronunciation: wee, ay duh lah moo-tahrd doos
            meaning: Yes, and mild mustard.
          - target: C’est le petit pot blanc.
            pronunciation: seh luh puh-tee poh blahn
            meaning: It’s the little white pot.
      roof:
        isSmallTalk: true
        target: Pourquoi les greniers sont ouverts ?
        pronunciation: poor-kwah lay gruh-nyay sohn too-vehr
        english: Why are the lofts open-sided?
        responses:
          - target: On y séchait les peaux.
            pronunciation: ohn nee say-sheh lay poh
            meaning: Hides were dried there.
          - target: Pour aérer, ça sentait fort !
            pronunciation: poor ah-ay-ray, sah sahn-teh for
            meaning: For air. It used to stink!
  cave-des-hospices:
    name: Cave historique des Hospices de Strasbourg
    scenario: winery
    position: [48.5773, 7.748]
    matchRadiusM: 70
    note: >-
      The city hospital has had a wine cellar since 1395, when patients paid in vineyards. Alsace growers still age their wines in its
      casks. Ask for “la cave historique”, greet the shop staff before walking through, and keep quiet in the hospital grounds.
    phrases:
      riesling:
        target: Je voudrais un riesling élevé dans ces foudres.
        pronunciation: zhuh voo-dreh an rees-leeng ayl-vay dahn say foodr
        english: I’d like a Riesling aged in these casks.
        responses:
          - target: Un grand cru ou plus simple ?
            pronunciation: an grahn krew oo plew sanpl
            meaning: A grand cru or something simpler?
          - target: Tous ceux de la boutique le sont.
            pronunciation: too suh duh lah boo-teek luh sohn
            meaning: All the ones in the shop are.
      oldest:
        target: Où est le tonneau du plus vieux vin ?
        pronunciation: oo eh luh toh-noh dew plew vyuh van
        english: Where’s the cask of the oldest wine?
        responses:
          - target: Au fond, derrière la grille.
            pronunciation: oh fohn, deh-ryehr lah greey
            meaning: At the back, behind the bars.
          - target: Par là. Il date de quatorze cent soixante-douze.
            pronunciation: pahr lah, eel daht duh kah-torz sahn swah-sahnt-dooz
            meaning: That way. It dates from 1472.
      drinkable:
        isSmallTalk: true
        target: Il est encore buvable, ce vin-là ?
        pronunciation: eel eh tahn-kor bew-vahbl, suh van lah
        english: Is that wine still drinkable?
        responses:
          - target: Il est très acide, mais c’est du vin.
            pronunciation: eel eh treh zah-seed, meh seh dew van
            meaning: It’s very acidic, but it’s still wine.
          - target: On ne l’a servi que trois fois.
            pronunciation: ohn nuh lah sehr-vee kuh trwah fwah
            meaning: It’s only been served three times.
      hospital:
        isSmallTalk: true
        target: Les bénéfices vont à l’hôpital ?
        pronunciation: lay bay-nay-fees vohn tah loh-pee-tahl
        english: Do the profits go to the hospital?
        responses:
          - target: Oui, pour du matériel médical.
            pronunciation: wee, poor dew mah-tay-ryehl may-dee-kahl
            meaning: Yes, for medical equipment.
          - target: Oui, vous faites une bonne action.
            pronunciation: wee, voo feht ewn bon ahk-syohn
            meaning: Yes, you’re doing a good deed.
  mireille-oster:
    name: Pain d’Épices Mireille Oster
    scenario: bakery
    position: [48.5813, 7.7428]
    matchRadiusM: 40
    note: >-
      This small shop in Petite France sells soft gingerbread all year. Ask to taste before you choose.
    phrases:
      spices:
        target: Lequel est le pain d’épices aux sept épices ?
        pronunciation: luh-kehl eh luh pan day-pees oh seht ay-pees
        english: Which is the seven-spice gingerbread?
        responses:
          - target: Celui-ci, le classique.
            pronunciation: suh-lwee see, luh klah-seek
            meaning: This one, the classic.
          - target: Goûtez, il est très moelleux.
            pronunciation: goo-tay, eel eh treh mwah-luh
            meaning: Try it, it’s very soft.
      foie-gras:
        target: Il m’en faut un pour le foie gras.
        pronunciation: eel mahn foh an poor luh fwah grah
        english: I need one to serve with foie gras.
        responses:
          - target: Celui aux figues.
            pronunciation: suh-lwee oh feeg
            meaning: The fig one.
          - target: Un pas trop sucré, à trancher fin.
            pronunciation: an pah troh sew-kray, ah trahn-shay fan
            meaning: One that’s not too sweet, sliced thin.
      christmas:
        target: Ce pain d’épices tiendra jusqu’à Noël ?
        pronunciation: suh pan day-pees tyan-drah zhews-kah noh-ehl
        english: Will this gingerbread keep until Christmas?
        responses:
          - target: Oui, dans une boîte en fer.
            pronunciation: wee, dahn zewn bwaht ahn fehr
            meaning: Yes, in a tin.
          - target: Regardez la date, dessous.
            pronunciation: ruh-gahr-day lah daht, duh-soo
            meaning: Check the date underneath.
      mulled:
        target: Vous vendez le mélange pour le vin chaud ?
        pronunciation: voo vahn-day luh may-lahnzh poor luh van shoh
        english: Do you sell the spice mix for mulled wine?
        responses:
          - target: Oui, en petits sachets.
            pronunciation: wee, ahn puh-tee sah-sheh
            meaning: Yes, in little bags.
          - target: Oui, essayez-le avec du blanc.
            pronunciation: wee, ay-say-yay luh ah-vehk dew blahn
            meaning: Yes, try it with white wine.
  christkindelsmarik:
    name: Christkindelsmärik
    englishName: Strasbourg Christmas Market
    kind: Christmas Market
    scenario: market
    position: [48.5852, 7.75]
    matchRadiusM: 120
    note: >-
      Strasbourg’s Christmas market dates from 1570 and fills Place Broglie during Advent. Expect bag checks on the bridges and a deposit on
      cups. Ask for “un vin chaud”, red or white, and hand the cup back with “Je rends le gobelet”.
    phrases:
      wine:
        target: Un vin chaud blanc, s’il vous plaît.
        pronunciation: an van shoh blahn, seel voo pleh
        english: A white mulled wine, please.
        responses:
          - target: Plus un euro pour le gobelet.
            pronunciation: plews an nuh-roh poor luh gob-leh
            meaning: Plus one euro for the cup.
          - target: Vous avez déjà un gobelet ?
            pronunciation: voo zah-vay day-zhah an gob-leh
            meaning: Do you already have a cup?
      bredele:
        target: Un sachet de bredele assortis.
        pronunciation: an sah-sheh duh bray-duh-luh ah-sor-tee
        english: A bag of mixed Christmas biscuits.
        responses:
          - target: Avec ceux à l’anis ?
            pronunciation: ah-vehk suh ah lah-nees
            meaning: Including the aniseed ones?
          - target: Cent ou deux cents grammes ?
            pronunciation: sahn oo duh sahn grahm
            meaning: One or two hundred grams?
      tree:
        target: Le grand sapin est sur quelle place ?
        pronunciation: luh grahn sah-pan eh sewr kehl plahs
        english: Which square has the big tree?
        responses:
          - target: Place Kléber.
            pronunciation: plahs klay-behr
            meaning: Place Kléber.
          - target: À cinq minutes, suivez les lumières.
            pronunciation: ah sank mee-newt, swee-vay lay lew-myehr
            meaning: Five minutes away, follow the lights.
      baubles:
        target: Ces boules sont soufflées dans la région ?
        pronunciation: say bool sohn soo-flay dahn lah ray-zhyohn
        english: Are these baubles blown locally?
        responses:
          - target: Oui, dans les Vosges.
            pronunciation: wee, dahn lay vohzh
            meaning: Yes, in the Vosges.
          - target: Non, celles-ci viennent de Pologne.
            pronunciation: nohn, sehl see vyehn duh poh-lony
            meaning: No, these are from Poland.
  gare:
    name: Gare de Strasbourg
    englishName: Strasbourg Station
    scenario: train_station
    position: [48.585, 7.7345]
    matchRadiusM: 180
    note: >-
      A glass bubble covers the old German station. Some trams stop deep underground and others on the square. Check your line’s letter
      before taking the escalators. For the cathedral, ask for the stop “Langstross Grand’Rue”, and validate on the platform before
      boarding.
    phrases:
      petite-france:
        target: La Petite France, c’est faisable à pied ?
        pronunciation: lah puh-teet frahns, seh fuh-zahbl ah pyay
        english: Is Petite France walkable?
        responses:
          - target: Oui, en un quart d’heure.
            pronunciation: wee, ahn nan kahr duhr
            meaning: Yes, in a quarter of an hour.
          - target: Oui, mais avec des valises, attention aux pavés.
            pronunciation: wee, meh ah-vehk day vah-leez, ah-tahn-syohn oh pah-vay
            meaning: Yes, but mind the cobbles if you have cases.
      colmar:
        target: Pour Colmar, je prends le train de Bâle ?
        pronunciation: poor kol-mahr, zhuh prahn luh tran duh bahl
        english: For Colmar, do I take the Basel train?
        responses:
          - target: Oui, c’est à une demi-heure.
            pronunciation: wee, seh tah ewn duh-mee uhr
            meaning: Yes, it’s half an hour away.
          - target: Oui, sans réservation.
            pronunciation: wee, sahn ray-zehr-vah-syohn
            meaning: Yes, no reservation needed.
      kehl:
        target: Le tram va jusqu’en Allemagne ?
        pronunciation: luh trahm vah zhews-kahn nahl-mahny
        english: Does the tram go into Germany?
        responses:
          - target: Oui, la ligne D, jusqu’à Kehl.
            pronunciation: wee, lah leeny day, zhews-kah kehl
            meaning: Yes, line D, to Kehl.
          - target: Oui, prenez une pièce d’identité.
            pronunciation: wee, pruh-nay ewn pyehs dee-dahn-tee-tay
            meaning: Yes, take some ID.
      castle:
        target: Où descendre pour le Haut-Kœnigsbourg ?
        pronunciation: oo day-sahndr poor luh oh kuh-neegz-boor
        english: Where do I get off for Haut-Kœnigsbourg castle?
        responses:
          - target: À Sélestat, puis la navette.
            pronunciation: ah say-lehs-tah, pwee lah nah-veht
            meaning: At Sélestat, then the shuttle.
          - target: À Sélestat, mais vérifiez les jours de navette.
            pronunciation: ah say-lehs-tah, meh vay-ree-fyay lay zhoor duh nah-veht
            meaning: Sélestat, but check which days the shuttle runs.
  saint-thomas:
    name: Église Saint-Thomas
    englishName: St Thomas’s Church
    kind: Church
    scenario: place_of_worship
    position: [48.5797, 7.7455]
    matchRadiusM: 50
    note: >-
      The city’s main Lutheran church has an organ that Mozart played. A theatrical marble tomb fills the choir. Ask for “l’orgue
      Silbermann” or “le mausolée”. A Protestant service is “le culte”, and sightseeing waits until it ends.
    phrases:
      service:
        target: Le culte est en français ou en allemand ?
        pronunciation: luh kewlt eh tahn frahn-seh oo ahn nahl-mahn
        english: Is the service in French or German?
        responses:
          - target: En français, ce dimanche.
            pronunciation: ahn frahn-seh, suh dee-mahnsh
            meaning: In French this Sunday.
          - target: Il y en a parfois en allemand.
            pronunciation: eel yahn nah pahr-fwah ahn nahl-mahn
            meaning: There’s sometimes one in German.
      mozart:
        isSmallTalk: true
        target: Mozart a joué sur cet orgue ?
        pronunciation: moh-zahr ah zhoo-ay sewr seht org
        english: Did Mozart play this organ?
        responses:
          - target: Oui, c’est un Silbermann.
            pronunciation: wee, seh tan zeel-behr-mahnn
            meaning: Yes, it’s a Silbermann.
          - target: Oui, l’ancien clavier est exposé là.
            pronunciation: wee, lahn-syan klah-vyay eh tehks-poh-zay lah
            meaning: Yes, the old keyboard is displayed there.
      marshal:
        isSmallTalk: true
        target: À qui est ce grand mausolée ?
        pronunciation: ah kee eh suh grahn moh-zoh-lay
        english: Whose is this great tomb?
        responses:
          - target: Au maréchal de Saxe.
            pronunciation: oh mah-ray-shahl duh sahks
            meaning: Marshal de Saxe’s.
          - target: À un maréchal protestant de Louis quinze.
            pronunciation: ah an mah-ray-shahl proh-tehs-tahn duh lwee kanz
            meaning: A Protestant marshal of Louis XV.
      schweitzer:
        isSmallTalk: true
        target: Albert Schweitzer donnait des concerts ici ?
        pronunciation: ahl-behr shveht-zehr doh-neh day kohn-sehr ee-see
        english: Did Albert Schweitzer give concerts here?
        responses:
          - target: Oui, en mémoire de Bach.
            pronunciation: wee, ahn may-mwahr duh bahk
            meaning: Yes, in memory of Bach.
          - target: Oui, il a conçu l’orgue de chœur.
            pronunciation: wee, eel ah kohn-sew lorg duh kuhr
            meaning: Yes, he designed the choir organ.
