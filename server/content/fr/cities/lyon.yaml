name: Lyon
countryCode: FR
position: [45.764, 4.8357]
radiusKm: 22
venues:
  fourviere:
    name: Basilique Notre-Dame de Fourvière
    englishName: Fourvière Basilica
    kind: Basilica
    scenario: place_of_worship
    position: [45.7623, 4.8226]
    matchRadiusM: 100
    note: >-
      The basilica stands above the old town and is lined with gold mosaics. Take the funicular up and walk down through the gardens.
      Sightseeing pauses during Mass.
    phrases:
      roofs:
        target: Il y a une visite des toits aujourd’hui ?
        pronunciation: eel yah ewn vee-zeet day twah oh-zhoor-dwee
        english: Is there a rooftop tour today?
        responses:
          - target: Oui, sur réservation.
            pronunciation: wee, sewr ray-zehr-vah-syohn
            meaning: Yes, if you book.
          - target: Elles reprennent au printemps.
            pronunciation: ehl ruh-prehn oh pran-tahn
            meaning: They start again in spring.
      crypt:
        target: Comment descend-on à la crypte Saint-Joseph ?
        pronunciation: koh-mahn day-sahn tohn ah lah kreept san zhoh-zehf
        english: How do we get down to Saint Joseph’s crypt?
        responses:
          - target: Par le grand escalier, à droite.
            pronunciation: pahr luh grahn tehs-kah-lyay, ah drwaht
            meaning: By the big staircase on the right.
          - target: Attendez la fin de l’office.
            pronunciation: ah-tahn-day lah fan duh loh-fees
            meaning: Wait for the service to end.
      rosary:
        target: Le jardin du Rosaire mène au Vieux Lyon ?
        pronunciation: luh zhahr-dan dew roh-zehr mehn oh vyuh lyohn
        english: Does the Rosary Garden lead to the old town?
        responses:
          - target: Oui, ça descend en lacets.
            pronunciation: wee, sah day-sahn ahn lah-seh
            meaning: Yes, it zigzags down.
          - target: Oui, puis il y a beaucoup de marches.
            pronunciation: wee, pwee eel yah boh-koo duh mahrsh
            meaning: Yes, and then there are a lot of steps.
      mont-blanc:
        isSmallTalk: true
        target: On voit le mont Blanc depuis l’esplanade ?
        pronunciation: ohn vwah luh mohn blahn duh-pwee lehs-plah-nahd
        english: Can you see Mont Blanc from the terrace?
        responses:
          - target: Par temps clair, droit devant.
            pronunciation: pahr tahn klehr, drwah duh-vahn
            meaning: On a clear day, straight ahead.
          - target: Si on le voit, il va pleuvoir !
            pronunciation: see ohn luh vwah, eel vah pluh-vwahr
            meaning: If you can, it’s going to rain!
      virgin:
        isSmallTalk: true
        target: La Vierge dorée est sur l’ancienne chapelle ?
        pronunciation: lah vyehrzh doh-ray eh sewr lahn-syehn shah-pehl
        english: Is the golden Virgin on the old chapel?
        responses:
          - target: Oui, sur le clocher d’à côté.
            pronunciation: wee, sewr luh kloh-shay dah koh-tay
            meaning: Yes, on the bell tower next door.
          - target: Oui, on la fête le huit décembre.
            pronunciation: wee, ohn lah feht luh wee day-sahnbr
            meaning: Yes, we celebrate her on 8 December.
  saint-jean:
    name: Cathédrale Saint-Jean-Baptiste
    englishName: Lyon Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [45.7607, 4.8273]
    note: >-
      Lyon’s cathedral is known for its medieval astronomical clock. The old town’s traboules, passages through private buildings, begin
      just outside and should be walked in silence.
    phrases:
      clock:
        answerInput: time
        target: L’horloge astronomique s’anime à quelle heure ?
        pronunciation: lor-lozh ahs-troh-noh-meek sah-neem ah kehl uhr
        english: When does the astronomical clock perform?
        responses:
          - target: À midi, venez un peu avant.
            pronunciation: ah mee-dee, vuh-nay an puh ah-vahn
            meaning: At noon, come a little early.
          - target: Elle est arrêtée en ce moment.
            pronunciation: ehl eh tah-reh-tay ahn suh moh-mahn
            meaning: It’s stopped at the moment.
      traboule:
        target: Où commence la longue traboule ?
        pronunciation: oo koh-mahns lah lohng trah-bool
        english: Where does the long traboule start?
        responses:
          - target: Au cinquante-quatre, rue Saint-Jean.
            pronunciation: oh san-kahnt-kahtr, rew san zhahn
            meaning: At 54 Rue Saint-Jean.
          - target: Plus loin, poussez la porte verte.
            pronunciation: plew lwan, poo-say lah port vehrt
            meaning: Further on, push the green door.
      henri:
        isSmallTalk: true
        target: Henri quatre s’est marié ici ?
        pronunciation: ahn-ree kahtr seh mah-ryay ee-see
        english: Was Henry IV married here?
        responses:
          - target: Oui, avec Marie de Médicis.
            pronunciation: wee, ah-vehk mah-ree duh may-dee-sees
            meaning: Yes, to Marie de’ Medici.
          - target: Oui, en mille six cents.
            pronunciation: wee, ahn meel see sahn
            meaning: Yes, in 1600.
      statues:
        isSmallTalk: true
        target: Pourquoi les statues de la façade n’ont plus de tête ?
        pronunciation: poor-kwah lay stah-tew duh lah fah-sahd nohn plew duh teht
        english: Why have the statues on the front lost their heads?
        responses:
          - target: À cause des guerres de Religion.
            pronunciation: ah kohz day gehr duh ruh-lee-zhyohn
            meaning: Because of the Wars of Religion.
          - target: Des soldats les ont brisées.
            pronunciation: day sol-dah lay zohn bree-zay
            meaning: Soldiers smashed them.
  confluences:
    name: Musée des Confluences
    scenario: museum
    position: [45.7326, 4.818]
    matchRadiusM: 120
    note: >-
      This steel and glass museum of science and societies stands where the Rhône meets the Saône. Ask for “le parcours permanent” to find
      the main galleries on the second level. Some objects are put out to be handled, so check “On peut toucher ?” with an attendant.
    phrases:
      mammoth:
        target: Où est le mammouth trouvé à Lyon ?
        pronunciation: oo eh luh mah-moot troo-vay ah lyohn
        english: Where’s the mammoth that was found in Lyon?
        responses:
          - target: Dans la salle Origines.
            pronunciation: dahn lah sahl oh-ree-zheen
            meaning: In the Origins gallery.
          - target: Au niveau deux, avec le dinosaure.
            pronunciation: oh nee-voh duh, ah-vehk luh dee-noh-zor
            meaning: Level two, with the dinosaur.
      point:
        target: On peut marcher jusqu’au confluent ?
        pronunciation: ohn puh mahr-shay zhews-koh kohn-flew-ahn
        english: Can we walk to where the rivers meet?
        responses:
          - target: Oui, au bout du jardin.
            pronunciation: wee, oh boo dew zhahr-dan
            meaning: Yes, at the end of the garden.
          - target: Pas quand le fleuve est en crue.
            pronunciation: pah kahn luh fluhv eh tahn krew
            meaning: Not when the river is in flood.
      moon:
        target: On a le droit de toucher les météorites ?
        pronunciation: ohn nah luh drwah duh too-shay lay may-tay-oh-reet
        english: Are we allowed to touch the meteorites?
        responses:
          - target: Celles hors vitrine, oui.
            pronunciation: sehl or vee-treen, wee
            meaning: The ones outside the cases, yes.
          - target: Cherchez le symbole de la main.
            pronunciation: shehr-shay luh san-bol duh lah man
            meaning: Look for the hand symbol.
      which:
        isSmallTalk: true
        target: Lequel est le Rhône, lequel est la Saône ?
        pronunciation: luh-kehl eh luh rohnn, luh-kehl eh lah sohnn
        english: Which is the Rhône and which is the Saône?
        responses:
          - target: Face à la pointe, le Rhône est à gauche.
            pronunciation: fahs ah lah pwant, luh rohnn eh tah gohsh
            meaning: Facing the point, the Rhône is on the left.
          - target: La Saône, c’est la plus lente.
            pronunciation: lah sohnn, seh lah plew lahnt
            meaning: The Saône is the slower one.
  beaux-arts:
    name: Musée des Beaux-Arts de Lyon
    englishName: Lyon Museum of Fine Arts
    scenario: museum
    position: [45.7669, 4.8336]
    note: >-
      The museum fills a former abbey on Place des Terreaux. The way in is through the cloister garden, where locals come for quiet. Take a
      plan at the desk, and ask for “la chapelle” if you want the sculpture, as it is easy to miss.
    phrases:
      cloister:
        target: Le jardin du cloître est en accès libre ?
        pronunciation: luh zhahr-dan dew klwahtr eh tahn nahk-seh leebr
        english: Is the cloister garden open without a ticket?
        responses:
          - target: Oui, entrez par les Terreaux.
            pronunciation: wee, ahn-tray pahr lay teh-roh
            meaning: Yes, come in from Place des Terreaux.
          - target: Oui, aux heures du musée.
            pronunciation: wee, oh zuhr dew mew-zay
            meaning: Yes, during museum hours.
      gates:
        target: Où sont les portes du temple égyptien ?
        pronunciation: oo sohn lay port dew tahnpl ay-zheep-syan
        english: Where are the Egyptian temple gateways?
        responses:
          - target: Au premier, aux antiquités.
            pronunciation: oh pruh-myay, oh zahn-tee-kee-tay
            meaning: First floor, in antiquities.
          - target: Après les sarcophages.
            pronunciation: ah-preh lay sahr-koh-fahzh
            meaning: Past the sarcophagi.
      poem:
        target: Je cherche le Poème de l’âme.
        pronunciation: zhuh shehrsh luh poh-ehm duh lahm
        english: I’m looking for the Poem of the Soul paintings.
        responses:
          - target: Le cycle de Janmot ? Au deuxième.
            pronunciation: luh seekl duh zhahn-moh, oh duh-zyehm
            meaning: Janmot’s cycle? On the second floor.
          - target: Avec les peintres lyonnais.
            pronunciation: ah-vehk lay pantr lyoh-neh
            meaning: With the Lyon painters.
      chapel:
        target: Les Rodin sont dans la chapelle ?
        pronunciation: lay roh-dan sohn dahn lah shah-pehl
        english: Are the Rodins in the chapel?
        responses:
          - target: Oui, et dans le jardin.
            pronunciation: wee, ay dahn luh zhahr-dan
            meaning: Yes, and in the garden.
          - target: Oui, on y accède par l’étage.
            pronunciation: wee, ohn nee ahk-sehd pahr lay-tahzh
            meaning: Yes, you reach it from upstairs.
  lugdunum:
    name: Lugdunum
    scenario: museum
    position: [45.7604, 4.82]
    matchRadiusM: 150
    note: >-
      The Roman museum is buried in the hillside beside two ancient theatres. A ramp spirals down through it. Ask “Les théâtres sont ouverts
      ?” in summer, when concerts limit access, and keep off the ruined walls.
    phrases:
      theatre:
        target: On peut s’asseoir dans le théâtre antique ?
        pronunciation: ohn puh sah-swahr dahn luh tay-ahtr ahn-teek
        english: Can we sit in the Roman theatre?
        responses:
          - target: Oui, les gradins sont ouverts.
            pronunciation: wee, lay grah-dan sohn too-vehr
            meaning: Yes, the tiers are open.
          - target: Pas pendant les balances du festival.
            pronunciation: pah pahn-dahn lay bah-lahns dew fehs-tee-vahl
            meaning: Not during festival sound checks.
      tablet:
        target: Où est la Table claudienne ?
        pronunciation: oo eh lah tahbl kloh-dyehn
        english: Where is the Claudian Tablet?
        responses:
          - target: Plus bas, la grande plaque de bronze.
            pronunciation: plew bah, lah grahnd plahk duh brohnz
            meaning: Further down, the big bronze plaque.
          - target: Suivez la rampe, vous la verrez.
            pronunciation: swee-vay lah rahnp, voo lah veh-ray
            meaning: Follow the ramp and you’ll see it.
      circus:
        target: Je voudrais voir la mosaïque des courses de chars.
        pronunciation: zhuh voo-dreh vwahr lah moh-zah-eek day koors duh shahr
        english: I’d like to see the chariot race mosaic.
        responses:
          - target: Celle du cirque, à mi-parcours.
            pronunciation: sehl dew seerk, ah mee pahr-koor
            meaning: The circus one, halfway down.
          - target: On la voit mieux d’en haut.
            pronunciation: ohn lah vwah myuh dahn oh
            meaning: You see it best from above.
      calendar:
        isSmallTalk: true
        target: Ce calendrier est écrit en gaulois ?
        pronunciation: suh kah-lahn-dree-yay eh tay-kree ahn goh-lwah
        english: Is this calendar written in Gaulish?
        responses:
          - target: Oui, en lettres latines.
            pronunciation: wee, ahn lehtr lah-teen
            meaning: Yes, in Latin letters.
          - target: Oui, c’est celui de Coligny.
            pronunciation: wee, seh suh-lwee duh koh-lee-nyee
            meaning: Yes, it’s the Coligny calendar.
  lumiere:
    name: Musée Lumière
    scenario: museum
    position: [45.7451, 4.8706]
    note: >-
      The Lumière family’s villa stands beside the factory gate where they shot their first film in 1895. Screenings are in a separate
      building across the garden. Say “le musée” or “une séance” at the desk, and look for “VO” if you want a film in its original language.
    phrases:
      screening:
        target: La séance de ce soir est en version originale ?
        pronunciation: lah say-ahns duh suh swahr eh tahn vehr-syohn oh-ree-zhee-nahl
        english: Is tonight’s film in its original language?
        responses:
          - target: Oui, sous-titrée en français.
            pronunciation: wee, soo-tee-tray ahn frahn-seh
            meaning: Yes, with French subtitles.
          - target: C’est un film muet.
            pronunciation: seh tan feelm mew-eh
            meaning: It’s a silent film.
      first-film:
        isSmallTalk: true
        target: Où a été tourné le premier film ?
        pronunciation: oo ah ay-tay toor-nay luh pruh-myay feelm
        english: Where was the first film shot?
        responses:
          - target: Devant le hangar, derrière le parc.
            pronunciation: duh-vahn luh ahn-gahr, deh-ryehr luh pahrk
            meaning: In front of the shed, behind the garden.
          - target: Rue du Premier-Film, tout simplement.
            pronunciation: rew dew pruh-myay feelm, too san-pluh-mahn
            meaning: In Rue du Premier-Film, of course.
      camera:
        isSmallTalk: true
        target: C’est le tout premier Cinématographe ?
        pronunciation: seh luh too pruh-myay see-nay-mah-toh-grahf
        english: Is this the very first Cinématographe?
        responses:
          - target: Celui de la première séance publique.
            pronunciation: suh-lwee duh lah pruh-myehr say-ahns pew-bleek
            meaning: The one from the first public screening.
          - target: Il filmait et projetait à la fois.
            pronunciation: eel feel-meh ay prozh-teh ah lah fwah
            meaning: It both filmed and projected.
      autochromes:
        isSmallTalk: true
        target: Les autochromes sont de vraies photos en couleurs ?
        pronunciation: lay zoh-toh-krohm sohn duh vreh foh-toh ahn koo-luhr
        english: Are the autochromes real colour photographs?
        responses:
          - target: Oui, grâce à la fécule de pomme de terre.
            pronunciation: wee, grahs ah lah fay-kewl duh pom duh tehr
            meaning: Yes, thanks to potato starch.
          - target: Oui, rien n’est colorié.
            pronunciation: wee, ryan neh koh-loh-ryay
            meaning: Yes, nothing is hand-tinted.
  canuts:
    name: Maison des Canuts
    scenario: museum
    position: [45.7771, 4.8337]
    note: >-
      The canuts were the silk weavers of the Croix-Rousse hill. The looms run only during guided visits, so ask for the next one.
    phrases:
      loom:
        answerInput: time
        target: Quand fait-on marcher le métier Jacquard ?
        pronunciation: kahn feh tohn mahr-shay luh may-tyay zhah-kahr
        english: When is the Jacquard loom demonstrated?
        responses:
          - target: Pendant la visite commentée.
            pronunciation: pahn-dahn lah vee-zeet koh-mahn-tay
            meaning: During the guided visit.
          - target: Dans vingt minutes, restez.
            pronunciation: dahn van mee-newt, rehs-tay
            meaning: In twenty minutes, do stay.
      scarf:
        target: Ce carré de soie est tissé dans la région ?
        pronunciation: suh kah-ray duh swah eh tee-say dahn lah ray-zhyohn
        english: Is this silk scarf woven locally?
        responses:
          - target: Oui, et imprimé aussi.
            pronunciation: wee, ay an-pree-may oh-see
            meaning: Yes, and printed too.
          - target: Oui, mais le fil est importé.
            pronunciation: wee, meh luh feel eh tan-por-tay
            meaning: Yes, but the thread is imported.
      voraces:
        target: Comment aller à la cour des Voraces ?
        pronunciation: koh-mahn ah-lay ah lah koor day voh-rahs
        english: How do I get to the Cour des Voraces?
        responses:
          - target: Descendez place Colbert.
            pronunciation: day-sahn-day plahs kol-behr
            meaning: Go down to Place Colbert.
          - target: Par les pentes, à dix minutes.
            pronunciation: pahr lay pahnt, ah dee mee-newt
            meaning: Down the slopes, ten minutes away.
      revolt:
        isSmallTalk: true
        target: Pourquoi les canuts se sont révoltés ?
        pronunciation: poor-kwah lay kah-new suh sohn ray-vol-tay
        english: Why did the silk weavers revolt?
        responses:
          - target: Pour un tarif minimum.
            pronunciation: poor an tah-reef mee-nee-mom
            meaning: For a minimum rate of pay.
          - target: Ils ne vivaient plus de leur travail.
            pronunciation: eel nuh vee-veh plew duh luhr trah-vahy
            meaning: They could no longer live on their work.
  tete-d-or:
    name: Parc de la Tête d’Or
    kind: Park
    scenario: outdoor_sight
    position: [45.7772, 4.8553]
    matchRadiusM: 600
    note: >-
      Lyon’s great park holds a lake, a zoo and a botanical garden. It is large, so note which gate you came in by.
    phrases:
      giraffes:
        target: Les girafes sont de quel côté ?
        pronunciation: lay zhee-rahf sohn duh kehl koh-tay
        english: Which way are the giraffes?
        responses:
          - target: Dans la plaine africaine, par là.
            pronunciation: dahn lah plehn ah-free-kehn, pahr lah
            meaning: In the African plain, that way.
          - target: Elles sont rentrées, il fait froid.
            pronunciation: ehl sohn rahn-tray, eel feh frwah
            meaning: They’ve gone in, it’s cold.
      lake:
        target: On peut louer un bateau sur le lac ?
        pronunciation: ohn puh loo-ay an bah-toh sewr luh lahk
        english: Can we hire a boat on the lake?
        responses:
          - target: Oui, à l’embarcadère.
            pronunciation: wee, ah lahn-bahr-kah-dehr
            meaning: Yes, at the landing stage.
          - target: Seulement aux beaux jours.
            pronunciation: suhl-mahn oh boh zhoor
            meaning: Only in the warmer months.
      roses:
        target: La roseraie est en fleurs ?
        pronunciation: lah rohz-reh eh tahn fluhr
        english: Is the rose garden in bloom?
        responses:
          - target: Oui, c’est le meilleur moment.
            pronunciation: wee, seh luh meh-yuhr moh-mahn
            meaning: Yes, it’s the best time.
          - target: Il faut attendre mai.
            pronunciation: eel foh ah-tahndr meh
            meaning: You’ll have to wait for May.
      guignol:
        target: Guignol joue cet après-midi ?
        pronunciation: gee-nyol zhoo seht ah-preh mee-dee
        english: Is the Guignol puppet show on this afternoon?
        responses:
          - target: Oui, écoutez la cloche.
            pronunciation: wee, ay-koo-tay lah klosh
            meaning: Yes, listen for the bell.
          - target: Pas les jours d’école.
            pronunciation: pah lay zhoor day-kol
            meaning: Not on school days.
  halles-bocuse:
    name: Halles de Lyon Paul Bocuse
    scenario: market
    position: [45.763, 4.8505]
    note: >-
      Lyon’s indoor market is where its chefs shop. Many stalls have a counter for lunch, and Sunday morning is for oysters. Ask “On peut
      manger sur place ?” before taking a stool, and eat only that stall’s food at its tables.
    phrases:
      marcellin:
        target: Un saint-marcellin de la Mère Richard, bien coulant.
        pronunciation: an san mahr-suh-lan duh lah mehr ree-shahr, byan koo-lahn
        english: A Mère Richard Saint-Marcellin, nice and runny.
        responses:
          - target: Je vous le mets en coupelle.
            pronunciation: zhuh voo luh meh ahn koo-pehl
            meaning: I’ll put it in a little dish.
          - target: Gardez-le bien à plat.
            pronunciation: gahr-day luh byan nah plah
            meaning: Keep it flat.
      rosette:
        target: Dix tranches de rosette de Lyon.
        pronunciation: dee trahnsh duh roh-zeht duh lyohn
        english: Ten slices of Lyon rosette salami.
        responses:
          - target: J’enlève la peau ?
            pronunciation: zhahn-lehv lah poh
            meaning: Shall I take the skin off?
          - target: Goûtez aussi le jésus.
            pronunciation: goo-tay oh-see luh zhay-zew
            meaning: Try the big Jésus sausage too.
      brioche:
        target: Le saucisson brioché se mange chaud ?
        pronunciation: luh soh-see-sohn bree-yoh-shay suh mahnzh shoh
        english: Is the sausage in brioche eaten hot?
        responses:
          - target: Tiède, dix minutes au four.
            pronunciation: tyehd, dee mee-newt oh foor
            meaning: Warm, ten minutes in the oven.
          - target: Froid, c’est bon aussi.
            pronunciation: frwah, seh bohn oh-see
            meaning: It’s good cold too.
      tart:
        target: Une part de tarte aux pralines roses.
        pronunciation: ewn pahr duh tahrt oh prah-leen rohz
        english: A slice of pink praline tart.
        responses:
          - target: C’est très sucré, vous savez ?
            pronunciation: seh treh sew-kray, voo sah-vay
            meaning: It’s very sweet, you know.
          - target: Je n’ai que des individuelles.
            pronunciation: zhuh nay kuh day zan-dee-vee-dew-ehl
            meaning: I only have individual ones.
      frogs:
        target: On peut manger des grenouilles à votre comptoir ?
        pronunciation: ohn puh mahn-zhay day gruh-nooy ah votr kohn-twahr
        english: Can we eat frogs’ legs at your counter?
        responses:
          - target: Oui, en persillade.
            pronunciation: wee, ahn pehr-see-yahd
            meaning: Yes, with garlic and parsley.
          - target: Non, c’est dans l’allée suivante.
            pronunciation: nohn, seh dahn lah-lay swee-vahnt
            meaning: No, that’s in the next aisle.
  brasserie-georges:
    name: Brasserie Georges
    scenario: restaurant
    position: [45.7483, 4.8283]
    note: >-
      This enormous hall beside Perrache station dates from 1836 and brews its own beer. The lights dim and a barrel organ plays for
      birthdays. Wait at the entrance to be seated, and quietly tell the waiter “C’est son anniversaire” if you want the tune.
    phrases:
      sausage:
        target: Le saucisson pistaché, avec ses pommes de terre.
        pronunciation: luh soh-see-sohn pees-tah-shay, ah-vehk say pom duh tehr
        english: The pistachio sausage with potatoes.
        responses:
          - target: Un verre de beaujolais avec ?
            pronunciation: an vehr duh boh-zhoh-leh ah-vehk
            meaning: A glass of Beaujolais with it?
          - target: Très bon choix, c’est bien lyonnais.
            pronunciation: treh bohn shwah, seh byan lyoh-neh
            meaning: Good choice, that’s real Lyon food.
      beer:
        target: Quelle bière brassez-vous en ce moment ?
        pronunciation: kehl byehr brah-say voo ahn suh moh-mahn
        english: Which beer are you brewing at the moment?
        responses:
          - target: Une dorée et une brune.
            pronunciation: ewn doh-ray ay ewn brewn
            meaning: A golden and a dark one.
          - target: Celle de saison, les cuves sont là.
            pronunciation: sehl duh seh-zohn, lay kewv sohn lah
            meaning: The seasonal one. The vats are over there.
      alaska:
        target: L’omelette norvégienne est flambée à table ?
        pronunciation: lom-leht nor-vay-zhyehn eh flahn-bay ah tahbl
        english: Is the baked Alaska flambéed at the table?
        responses:
          - target: Oui, reculez un peu.
            pronunciation: wee, ruh-kew-lay an puh
            meaning: Yes, lean back a little.
          - target: Oui, c’est pour un anniversaire ?
            pronunciation: wee, seh poor an nah-nee-vehr-sehr
            meaning: Yes, is it for a birthday?
      organ:
        isSmallTalk: true
        target: Pourquoi on entend un orgue de Barbarie ?
        pronunciation: poor-kwah ohn nahn-tahn an norg duh bahr-bah-ree
        english: Why is a barrel organ playing?
        responses:
          - target: Quelqu’un fête son anniversaire.
            pronunciation: kehl-kan feht sohn nah-nee-vehr-sehr
            meaning: Someone’s having a birthday.
          - target: C’est la coutume, on applaudit !
            pronunciation: seh lah koo-tewm, ohn nah-ploh-dee
            meaning: It’s the custom, and everyone claps!
  cafe-des-federations:
    name: Café des Fédérations
    scenario: restaurant
    position: [45.7665, 4.832]
    note: >-
      This is a bouchon, with checked cloths, close tables and teasing service. Starters arrive in shared bowls before you choose a main
      course. Ask what things are, as much of it is offal.
    phrases:
      tablier:
        target: C’est quoi, le tablier de sapeur ?
        pronunciation: seh kwah, luh tah-blee-yay duh sah-puhr
        english: What is tablier de sapeur?
        responses:
          - target: Du gras-double pané.
            pronunciation: dew grah doobl pah-nay
            meaning: Breaded tripe.
          - target: Des tripes, mais croustillantes !
            pronunciation: day treep, meh kroos-tee-yahnt
            meaning: Tripe, but crispy!
      pot:
        target: Un pot de morgon, s’il vous plaît.
        pronunciation: an poh duh mor-gohn, seel voo pleh
        english: A Lyon-style bottle of Morgon, please.
        responses:
          - target: Quarante-six centilitres, ça suffira ?
            pronunciation: kah-rahnt-see sahn-tee-leetr, sah sew-fee-rah
            meaning: Will forty-six centilitres be enough?
          - target: Voilà des gens sérieux !
            pronunciation: vwah-lah day zhahn say-ryuh
            meaning: Now that’s what I like to hear!
      bowls:
        target: Tous ces saladiers sont pour nous ?
        pronunciation: too say sah-lah-dyay sohn poor noo
        english: Are all these bowls for us?
        responses:
          - target: Oui, et ce ne sont que les entrées.
            pronunciation: wee, ay suh nuh sohn kuh lay zahn-tray
            meaning: Yes, and those are only the starters.
          - target: Servez-vous, puis faites passer.
            pronunciation: sehr-vay voo, pwee feht pah-say
            meaning: Help yourselves, then pass them on.
      cervelle:
        target: La cervelle de canut, c’est de la cervelle ?
        pronunciation: lah sehr-vehl duh kah-new, seh duh lah sehr-vehl
        english: Is cervelle de canut really brains?
        responses:
          - target: Non, du fromage blanc aux herbes.
            pronunciation: nohn, dew froh-mahzh blahn oh zehrb
            meaning: No, it’s curd cheese with herbs.
          - target: Rassurez-vous, c’est du fromage.
            pronunciation: rah-sew-ray voo, seh dew froh-mahzh
            meaning: Don’t worry, it’s cheese.
  abel:
    name: Café Comptoir Abel
    scenario: restaurant
    position: [45.7535, 4.8274]
    note: >-
      One of Lyon’s oldest bouchons stands by the Ainay arch, in dark panelled rooms. Book, greet the room as you come in, and ask for “la
      quenelle”, a rich pike dumpling. House wine comes in “un pot”, Lyon’s thick-bottomed bottle.
    phrases:
      quenelle:
        target: La quenelle de brochet, il faut l’attendre longtemps ?
        pronunciation: lah kuh-nehl duh broh-sheh, eel foh lah-tahndr lohn-tahn
        english: Is there a long wait for the pike quenelle?
        responses:
          - target: Vingt minutes, le temps qu’elle gonfle.
            pronunciation: van mee-newt, luh tahn kehl gohnfl
            meaning: Twenty minutes, while it rises.
          - target: Prenez une entrée en attendant.
            pronunciation: pruh-nay ewn ahn-tray ahn nah-tahn-dahn
            meaning: Have a starter while you wait.
      morels:
        target: Pour moi, le poulet aux morilles.
        pronunciation: poor mwah, luh poo-leh oh moh-reey
        english: The chicken with morels for me.
        responses:
          - target: L’aile ou la cuisse ?
            pronunciation: lehl oo lah kwees
            meaning: Wing or leg?
          - target: Il est à la crème, avec du riz.
            pronunciation: eel eh tah lah krehm, ah-vehk dew ree
            meaning: It’s in cream, with rice.
      salad:
        target: Qu’y a-t-il dans la salade lyonnaise ?
        pronunciation: kyah teel dahn lah sah-lahd lyoh-nehz
        english: What’s in a Lyon salad?
        responses:
          - target: Lardons, croûtons et œuf poché.
            pronunciation: lahr-dohn, kroo-tohn ay uhf poh-shay
            meaning: Bacon, croutons and a poached egg.
          - target: Pas beaucoup de salade !
            pronunciation: pah boh-koo duh sah-lahd
            meaning: Not much salad!
      mothers:
        isSmallTalk: true
        target: Ce sont les recettes des mères lyonnaises ?
        pronunciation: suh sohn lay ruh-seht day mehr lyoh-nehz
        english: Are these the recipes of Lyon’s famous women cooks?
        responses:
          - target: Oui, celles de la mère Abel.
            pronunciation: wee, sehl duh lah mehr ah-behl
            meaning: Yes, Mère Abel’s.
          - target: On n’y a presque rien changé.
            pronunciation: ohn nee ah prehsk ryan shahn-zhay
            meaning: We’ve hardly changed a thing.
  bernachon:
    name: Bernachon
    scenario: bakery
    position: [45.769, 4.8459]
    note: >-
      The Bernachon family makes chocolate from the bean in the workshop behind the shop. Assistants fill the boxes for you, and sell by
      weight. Ask for “des palets d’or”, the gold-flecked house chocolates, and point without reaching over the trays.
    phrases:
      president:
        target: Vous avez le Président en petite taille ?
        pronunciation: voo zah-vay luh pray-zee-dahn ahn puh-teet tahy
        english: Do you have the Président cake in a small size?
        responses:
          - target: Oui, en part individuelle.
            pronunciation: wee, ahn pahr an-dee-vee-dew-ehl
            meaning: Yes, as a single portion.
          - target: Le plus petit est pour quatre.
            pronunciation: luh plew puh-tee eh poor kahtr
            meaning: The smallest serves four.
      palets:
        target: Deux cents grammes de palets d’or.
        pronunciation: duh sahn grahm duh pah-leh dor
        english: Two hundred grams of the gold-flecked ganaches.
        responses:
          - target: En ballotin ou en sachet ?
            pronunciation: ahn bah-loh-tan oo ahn sah-sheh
            meaning: In a box or a bag?
          - target: Mangez-les vite, c’est de la crème fraîche.
            pronunciation: mahn-zhay lay veet, seh duh lah krehm frehsh
            meaning: Eat them soon, they’re made with fresh cream.
      bar:
        target: Laquelle de vos tablettes est fourrée au caramel ?
        pronunciation: lah-kehl duh voh tah-bleht eh foo-ray oh kah-rah-mehl
        english: Which of your bars has the caramel filling?
        responses:
          - target: Celle-ci, au beurre salé.
            pronunciation: sehl see, oh buhr sah-lay
            meaning: This one, with salted butter.
          - target: Vous la voulez en noir ou au lait ?
            pronunciation: voo lah voo-lay ahn nwahr oo oh leh
            meaning: Would you like it dark or milk?
      beans:
        isSmallTalk: true
        target: Vous torréfiez vos fèves sur place ?
        pronunciation: voo toh-ray-fyay voh fehv sewr plahs
        english: Do you roast your cocoa beans here?
        responses:
          - target: Oui, juste derrière.
            pronunciation: wee, zhewst deh-ryehr
            meaning: Yes, just at the back.
          - target: Oui, depuis trois générations.
            pronunciation: wee, duh-pwee trwah zhay-nay-rah-syohn
            meaning: Yes, for three generations.
  part-dieu:
    name: Gare de Lyon Part-Dieu
    scenario: train_station
    position: [45.7606, 4.8594]
    matchRadiusM: 220
    note: >-
      Lyon’s main station is crowded and has exits on two sides. The metro is on the city side, and the airport tram is on the Villette
      side. Ask for “le Rhônexpress” to find that tram, and buy its own ticket, as city ones are not valid.
    phrases:
      airport:
        target: D’où part le Rhônexpress pour l’aéroport ?
        pronunciation: doo pahr luh roh-nehks-prehs poor lah-ay-roh-por
        english: Where does the Rhônexpress airport tram leave from?
        responses:
          - target: Côté Villette, le tram rouge.
            pronunciation: koh-tay vee-leht, luh trahm roozh
            meaning: On the Villette side, the red tram.
          - target: Traversez tout le hall.
            pronunciation: trah-vehr-say too luh ohl
            meaning: Go right across the concourse.
      perrache:
        target: Ce train continue jusqu’à Perrache ?
        pronunciation: suh tran kohn-tee-new zhews-kah peh-rahsh
        english: Does this train carry on to Perrache?
        responses:
          - target: Oui, c’est son terminus.
            pronunciation: wee, seh sohn tehr-mee-news
            meaning: Yes, it terminates there.
          - target: Non, prenez le tram un.
            pronunciation: nohn, pruh-nay luh trahm an
            meaning: No, take tram one.
      annecy:
        target: Pour Annecy, c’est un train ou un car ?
        pronunciation: poor ahnn-see, seh tan tran oo an kahr
        english: Is it a train or a coach to Annecy?
        responses:
          - target: Un train, en deux heures.
            pronunciation: an tran, ahn duh zuhr
            meaning: A train, taking two hours.
          - target: À cette heure-ci, un car.
            pronunciation: ah seht uhr see, an kahr
            meaning: At this time, a coach.
      bellecour:
        target: Comment rejoindre Bellecour en métro ?
        pronunciation: koh-mahn ruh-zhwandr behl-koor ahn may-troh
        english: How do I get to Bellecour by metro?
        responses:
          - target: La B, puis la D à Saxe-Gambetta.
            pronunciation: lah bay, pwee lah day ah sahks gahn-beh-tah
            meaning: Line B, then D at Saxe-Gambetta.
          - target: Il y a un changement, c’est rapide.
            pronunciation: eel yah an shahnzh-mahn, seh rah-peed
            meaning: There’s one change, it’s quick.
  vieux-lyon:
    name: Vieux Lyon - Cathédrale Saint-Jean
    scenario: metro_bus
    position: [45.76, 4.8262]
    matchRadiusM: 60
    note: >-
      Two funiculars leave from above the metro platforms here. Locals call them “la ficelle”, the string. Check the sign, since only one
      goes to the basilica.
    phrases:
      which:
        target: Quel funiculaire monte à la basilique ?
        pronunciation: kehl few-nee-kew-lehr mohnt ah lah bah-zee-leek
        english: Which funicular goes up to the basilica?
        responses:
          - target: Celui marqué Fourvière.
            pronunciation: suh-lwee mahr-kay foor-vyehr
            meaning: The one marked Fourvière.
          - target: Pas celui-ci, il va à Saint-Just.
            pronunciation: pah suh-lwee see, eel vah ah san zhew
            meaning: Not this one, it goes to Saint-Just.
      minimes:
        target: Pour les théâtres romains, je descends à Minimes ?
        pronunciation: poor lay tay-ahtr roh-man, zhuh day-sahn ah mee-neem
        english: For the Roman theatres, do I get off at Minimes?
        responses:
          - target: Oui, c’est le premier arrêt.
            pronunciation: wee, seh luh pruh-myay rah-reh
            meaning: Yes, it’s the first stop.
          - target: Oui, ou descendez à pied de Fourvière.
            pronunciation: wee, oo day-sahn-day ah pyay duh foor-vyehr
            meaning: Yes, or walk down from Fourvière.
      ticket:
        target: Mon ticket de métro est valable pour la ficelle ?
        pronunciation: mohn tee-keh duh may-troh eh vah-lahbl poor lah fee-sehl
        english: Is my metro ticket valid on the funicular?
        responses:
          - target: Oui, c’est le même réseau.
            pronunciation: wee, seh luh mehm ray-zoh
            meaning: Yes, it’s the same network.
          - target: Oui, s’il a moins d’une heure.
            pronunciation: wee, seel ah mwan dewn uhr
            meaning: Yes, if it’s less than an hour old.
      lights:
        target: La station reste ouverte pendant la fête des Lumières ?
        pronunciation: lah stah-syohn rehst oo-vehrt pahn-dahn lah feht day lew-myehr
        english: Does the station stay open during the Festival of Lights?
        responses:
          - target: Oui, avec un sens de circulation.
            pronunciation: wee, ah-vehk an sahns duh seer-kew-lah-syohn
            meaning: Yes, with a one-way system.
          - target: Le soir, vous irez plus vite à pied.
            pronunciation: luh swahr, voo zee-ray plew veet ah pyay
            meaning: In the evening you’ll be quicker on foot.
  saint-exupery:
    name: Aéroport Lyon-Saint Exupéry
    englishName: Lyon Airport
    scenario: airport
    position: [45.7215, 5.079]
    matchRadiusM: 1400
    note: >-
      Locals call the airport “Saint-Ex”. Follow “Gare” to the wing-shaped station for both long-distance trains and the Lyon tram. Ask for
      “le Rhônexpress” and buy before boarding, as it has its own ticket.
    phrases:
      tram:
        target: Le tram pour Lyon part de la gare en forme d’oiseau ?
        pronunciation: luh trahm poor lyohn pahr duh lah gahr ahn form dwah-zoh
        english: Does the Lyon tram leave from the bird-shaped station?
        responses:
          - target: Oui, au bout de la passerelle.
            pronunciation: wee, oh boo duh lah pahs-rehl
            meaning: Yes, at the end of the walkway.
          - target: Oui, il a ses propres billets.
            pronunciation: wee, eel ah say propr bee-yeh
            meaning: Yes, and it has its own tickets.
      resorts:
        target: D’où partent les cars pour les stations de ski ?
        pronunciation: doo pahrt lay kahr poor lay stah-syohn duh skee
        english: Where do the ski resort coaches leave from?
        responses:
          - target: De la gare routière.
            pronunciation: duh lah gahr roo-tyehr
            meaning: From the coach station.
          - target: Vous allez dans quelle station ?
            pronunciation: voo zah-lay dahn kehl stah-syohn
            meaning: Which resort are you going to?
      skis:
        target: Les skis sortent sur quel tapis ?
        pronunciation: lay skee sort sewr kehl tah-pee
        english: Which belt do skis come out on?
        responses:
          - target: Au hors format, au fond.
            pronunciation: oh or for-mah, oh fohn
            meaning: At oversize baggage, at the back.
          - target: Ils arrivent après les valises.
            pronunciation: eel zah-reev ah-preh lay vah-leez
            meaning: They come after the suitcases.
      grenoble:
        target: Il y a un car direct pour Grenoble ?
        pronunciation: eel yah an kahr dee-rehkt poor gruh-nobl
        english: Is there a direct coach to Grenoble?
        responses:
          - target: Oui, environ une heure de route.
            pronunciation: wee, ahn-vee-rohn ewn uhr duh root
            meaning: Yes, about an hour’s drive.
          - target: Oui, réservez en ligne.
            pronunciation: wee, ray-zehr-vay ahn leeny
            meaning: Yes, book online.
  cour-des-loges:
    name: Cour des Loges
    scenario: hotel
    position: [45.7637, 4.8273]
    matchRadiusM: 50
    note: >-
      This hotel joins several Renaissance houses around a glass-roofed courtyard. The cobbled streets outside are closed to most cars. Ask
      reception how a taxi gets past “les bornes”, the bollards, and check with them before wandering into the galleries.
    phrases:
      courtyard:
        target: On peut prendre un verre dans la cour Renaissance ?
        pronunciation: ohn puh prahndr an vehr dahn lah koor ruh-neh-sahns
        english: Can we have a drink in the Renaissance courtyard?
        responses:
          - target: Le bar est juste à côté.
            pronunciation: luh bahr eh zhewst ah koh-tay
            meaning: The bar is just beside it.
          - target: Elle est dressée pour le dîner.
            pronunciation: ehl eh dreh-say poor luh dee-nay
            meaning: It’s laid for dinner.
      car:
        target: Comment arriver rue du Bœuf en voiture ?
        pronunciation: koh-mahn ah-ree-vay rew dew buhf ahn vwah-tewr
        english: How do we reach Rue du Bœuf by car?
        responses:
          - target: Sonnez à la borne et donnez notre nom.
            pronunciation: soh-nay ah lah born ay doh-nay notr nohn
            meaning: Ring at the bollard and give our name.
          - target: Appelez-nous depuis le quai.
            pronunciation: ah-play noo duh-pwee luh keh
            meaning: Call us from the riverside.
      gallery:
        target: Ma chambre donne sur les galeries ?
        pronunciation: mah shahnbr don sewr lay gahl-ree
        english: Does my room open on to the galleries?
        responses:
          - target: Oui, sous la verrière.
            pronunciation: wee, soo lah veh-ryehr
            meaning: Yes, under the glass roof.
          - target: Non, sur les toits du quartier.
            pronunciation: nohn, sewr lay twah dew kahr-tyay
            meaning: No, it looks over the rooftops.
      traboules:
        target: Quelles traboules sont ouvertes près de l’hôtel ?
        pronunciation: kehl trah-bool sohn too-vehrt preh duh loh-tehl
        english: Which traboules are open near the hotel?
        responses:
          - target: Je vous les marque sur un plan.
            pronunciation: zhuh voo lay mahrk sewr an plahn
            meaning: I’ll mark them on a map.
          - target: Presque toutes, le matin.
            pronunciation: prehsk toot, luh mah-tan
            meaning: Nearly all of them, in the morning.
  cinema-miniature:
    name: Musée Cinéma et Miniature
    scenario: museum
    position: [45.7619, 4.8273]
    matchRadiusM: 50
    note: >-
      Film props and tiny hand-built rooms fill a Renaissance house on Rue Saint-Jean. Some of the creatures can frighten small children.
      Tell the desk your child’s age and ask which rooms to skip. Look closely, but do not lean on the cases.
    phrases:
      scary:
        target: On a un jeune enfant, on peut éviter les monstres ?
        pronunciation: ohn nah an zhuhn ahn-fahn, ohn puh ay-vee-tay lay mohnstr
        english: We have a young child. Can we avoid the monsters?
        responses:
          - target: La salle d’horreur est signalée.
            pronunciation: lah sahl doh-ruhr eh see-nyah-lay
            meaning: The horror room is signposted.
          - target: Il y en a un peu partout.
            pronunciation: eel yahn nah an puh pahr-too
            meaning: They’re dotted all over.
      miniatures:
        target: Les miniatures sont tout en haut ?
        pronunciation: lay mee-nyah-tewr sohn too tahn oh
        english: Are the miniatures right at the top?
        responses:
          - target: Oui, en fin de visite.
            pronunciation: wee, ahn fan duh vee-zeet
            meaning: Yes, at the end of the visit.
          - target: Oui, par l’escalier à vis.
            pronunciation: wee, pahr lehs-kah-lyay ah vees
            meaning: Yes, up the spiral stairs.
      props:
        isSmallTalk: true
        target: Ces accessoires ont vraiment servi dans les films ?
        pronunciation: say zahk-seh-swahr ohn vreh-mahn sehr-vee dahn lay feelm
        english: Were these props really used in the films?
        responses:
          - target: Oui, ce sont des originaux.
            pronunciation: wee, suh sohn day zoh-ree-zhee-noh
            meaning: Yes, they’re originals.
          - target: Oui, on les restaure ici.
            pronunciation: wee, ohn lay rehs-tor ee-see
            meaning: Yes, we restore them here.
      scale:
        isSmallTalk: true
        target: Ces petites pièces sont à quelle échelle ?
        pronunciation: say puh-teet pyehs sohn tah kehl ay-shehl
        english: What scale are these little rooms?
        responses:
          - target: Au douzième, pour la plupart.
            pronunciation: oh doo-zyehm, poor lah plew-pahr
            meaning: One twelfth, mostly.
          - target: C’est indiqué sous chaque scène.
            pronunciation: seh tan-dee-kay soo shahk sehn
            meaning: It’s shown under each scene.
