name: Aix-en-Provence
countryCode: FR
position: [43.5297, 5.4474]
radiusKm: 15
venues:
  granet:
    name: Musée Granet
    scenario: museum
    position: [43.5254, 5.4526]
    matchRadiusM: 55
    note: >-
      The city’s art museum is in a former priory of the Knights of Malta. Its modern collection hangs in a chapel a short walk away. Ask
      for “Granet vingtième” to find it, and keep your ticket to show there.
    phrases:
      jupiter:
        target: Où est le grand Jupiter d’Ingres ?
        pronunciation: oo eh luh grahn zhew-pee-tehr dangr
        english: Where’s the big Ingres Jupiter?
        responses:
          - target: À l’étage, il prend tout un mur.
            pronunciation: ah lay-tahzh, eel prahn too tan mewr
            meaning: Upstairs. It fills a whole wall.
          - target: Près du portrait de Granet.
            pronunciation: preh dew por-treh duh grah-neh
            meaning: Near the portrait of Granet.
      cezanne:
        answerInput: number
        target: Combien de Cézanne exposez-vous ?
        pronunciation: kohn-byan duh say-zahnn ehks-poh-zay voo
        english: How many Cézannes do you have on show?
        responses:
          - target: Une dizaine, d’habitude.
            pronunciation: ewn dee-zehn, dah-bee-tewd
            meaning: About ten, usually.
          - target: Peu en ce moment, certains sont prêtés.
            pronunciation: puh ahn suh moh-mahn, sehr-tan sohn preh-tay
            meaning: Not many at present, some are on loan.
      planque:
        target: La collection Planque est dans la chapelle ?
        pronunciation: lah koh-lehk-syohn plahnk eh dahn lah shah-pehl
        english: Is the Planque collection in the chapel?
        responses:
          - target: Oui, à cinq minutes d’ici.
            pronunciation: wee, ah sank mee-newt dee-see
            meaning: Yes, five minutes from here.
          - target: Oui, gardez votre billet pour y entrer.
            pronunciation: wee, gahr-day votr bee-yeh poor ee ahn-tray
            meaning: Yes, keep your ticket to get in.
      drawing:
        isSmallTalk: true
        target: Cézanne a appris à dessiner ici ?
        pronunciation: say-zahnn ah ah-pree ah day-see-nay ee-see
        english: Did Cézanne learn to draw here?
        responses:
          - target: Oui, à l’école de dessin.
            pronunciation: wee, ah lay-kol duh day-san
            meaning: Yes, at the drawing school.
          - target: Oui, mais le musée l’a longtemps boudé.
            pronunciation: wee, meh luh mew-zay lah lohn-tahn boo-day
            meaning: Yes, but the museum long snubbed him.
  atelier-cezanne:
    name: Atelier de Cézanne
    englishName: Cézanne’s Studio
    scenario: museum
    position: [43.5385, 5.4463]
    matchRadiusM: 60
    note: >-
      Cézanne’s last studio is a single room on a hill north of the centre. Book a time, and ask for “l’atelier des Lauves” if you lose your
      way. The fragile objects on the shelves were his own, so look without touching.
    phrases:
      next-entry:
        target: Il reste un créneau pour entrer dans l’atelier ?
        pronunciation: eel rehst an kray-noh poor ahn-tray dahn lah-tuh-lyay
        english: Is there a slot left to go into the studio?
        responses:
          - target: Dans une heure. Vous êtes combien ?
            pronunciation: dahn zewn uhr, voo zeht kohn-byan
            meaning: In an hour. How many of you are there?
          - target: Non, tout est réservé jusqu’à demain.
            pronunciation: nohn, too teh ray-zehr-vay zhews-kah duh-man
            meaning: No, it’s all booked until tomorrow.
      mountain:
        target: D’où peignait-il la Sainte-Victoire ?
        pronunciation: doo peh-nyeh teel lah sant veek-twahr
        english: Where did he paint Mont Sainte-Victoire from?
        responses:
          - target: Du terrain des Peintres, plus haut.
            pronunciation: dew teh-ran day pantr, plew oh
            meaning: From the Painters’ Ground, higher up.
          - target: Montez encore un quart d’heure.
            pronunciation: mohn-tay ahn-kor an kahr duhr
            meaning: Keep climbing for a quarter of an hour.
      paintings:
        target: Il y a des tableaux de lui dans l’atelier ?
        pronunciation: eel yah day tah-bloh duh lwee dahn lah-tuh-lyay
        english: Are any of his paintings in the studio?
        responses:
          - target: Non, allez au musée Granet.
            pronunciation: nohn, ah-lay oh mew-zay grah-neh
            meaning: No, go to the Musée Granet.
          - target: Non, seulement ses affaires.
            pronunciation: nohn, suhl-mahn say zah-fehr
            meaning: No, only his belongings.
      objects:
        isSmallTalk: true
        target: Ce sont les objets de ses natures mortes ?
        pronunciation: suh sohn lay zob-zheh duh say nah-tewr mort
        english: Are these the objects from his still lifes?
        responses:
          - target: Oui, le pot vert, les crânes.
            pronunciation: wee, luh poh vehr, lay krahnn
            meaning: Yes, the green pot and the skulls.
          - target: Oui, sauf les pommes !
            pronunciation: wee, sohf lay pom
            meaning: Yes, apart from the apples!
      slot:
        isSmallTalk: true
        target: À quoi servait cette fente dans le mur ?
        pronunciation: ah kwah sehr-veh seht fahnt dahn luh mewr
        english: What was this slot in the wall for?
        responses:
          - target: À sortir les grandes toiles.
            pronunciation: ah sor-teer lay grahnd twahl
            meaning: For getting the big canvases out.
          - target: Les Baigneuses passaient par là.
            pronunciation: lay beh-nyuhz pah-seh pahr lah
            meaning: The Bathers went through there.
  caumont:
    name: Hôtel de Caumont
    scenario: museum
    position: [43.5255, 5.4491]
    matchRadiusM: 50
    note: >-
      This eighteenth-century mansion in the Mazarin quarter stages temporary exhibitions. “Hôtel” here means a town house. Tell the desk
      whether you want “l’exposition” or only the rooms and garden, and ask for a table in the café separately.
    phrases:
      garden:
        target: Il y a un billet juste pour le jardin et les salons ?
        pronunciation: eel yah an bee-yeh zhewst poor luh zhahr-dan ay lay sah-lohn
        english: Is there a ticket just for the garden and rooms?
        responses:
          - target: Oui, sans l’exposition.
            pronunciation: wee, sahn lehks-poh-zee-syohn
            meaning: Yes, without the exhibition.
          - target: Oui, il donne aussi accès au café.
            pronunciation: wee, eel don oh-see ahk-seh oh kah-fay
            meaning: Yes, it gets you into the café too.
      film:
        target: Le film sur Cézanne passe en anglais ?
        pronunciation: luh feelm sewr say-zahnn pahs ahn nahn-gleh
        english: Is the Cézanne film shown in English?
        responses:
          - target: Il est sous-titré.
            pronunciation: eel eh soo-tee-tray
            meaning: It has subtitles.
          - target: Regardez les horaires devant l’auditorium.
            pronunciation: ruh-gahr-day lay zoh-rehr duh-vahn loh-dee-toh-ryom
            meaning: Check the times outside the auditorium.
      dolphins:
        target: La fontaine des Quatre-Dauphins est dans le quartier ?
        pronunciation: lah fohn-tehn day kahtr doh-fan eh dahn luh kahr-tyay
        english: Is the Four Dolphins fountain nearby?
        responses:
          - target: À deux rues d’ici.
            pronunciation: ah duh rew dee-see
            meaning: Two streets away.
          - target: Oui, sur le chemin du musée Granet.
            pronunciation: wee, sewr luh shuh-man dew mew-zay grah-neh
            meaning: Yes, on the way to the Musée Granet.
      pauline:
        isSmallTalk: true
        target: C’était la chambre de Pauline de Caumont ?
        pronunciation: say-teh lah shahnbr duh poh-leen duh koh-mohn
        english: Was this Pauline de Caumont’s bedroom?
        responses:
          - target: Oui, c’est une reconstitution.
            pronunciation: wee, seh tewn ruh-kohn-stee-tew-syohn
            meaning: Yes, it’s a reconstruction.
          - target: Oui, à côté du salon de musique.
            pronunciation: wee, ah koh-tay dew sah-lohn duh mew-zeek
            meaning: Yes, next to the music room.
  saint-sauveur:
    name: Cathédrale Saint-Sauveur
    englishName: Aix Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [43.5319, 5.4472]
    matchRadiusM: 55
    note: >-
      The cathedral mixes fifteen centuries of building on the site of the Roman forum. Volunteers open the cloister for short visits. Ask
      for “le cloître”, wait by its door for the guide, and stay with the group.
    phrases:
      cloister:
        answerInput: time
        target: La prochaine visite du cloître est à quelle heure ?
        pronunciation: lah proh-shehn vee-zeet dew klwahtr eh tah kehl uhr
        english: What time is the next tour of the cloister?
        responses:
          - target: À la demie, attendez à cette porte.
            pronunciation: ah lah duh-mee, ah-tahn-day ah seht port
            meaning: At half past. Wait at this door.
          - target: Après la pause de midi.
            pronunciation: ah-preh lah pohz duh mee-dee
            meaning: After the lunch break.
      bush:
        target: Le triptyque du Buisson ardent est ouvert ?
        pronunciation: luh treep-teek dew bwee-sohn ahr-dahn eh too-vehr
        english: Is the Burning Bush triptych open?
        responses:
          - target: Oui, en cette période.
            pronunciation: wee, ahn seht pay-ryod
            meaning: Yes, at this time of year.
          - target: Non, les volets sont fermés.
            pronunciation: nohn, lay voh-leh sohn fehr-may
            meaning: No, the panels are closed.
      baptistery:
        isSmallTalk: true
        target: Les colonnes du baptistère sont romaines ?
        pronunciation: lay koh-lon dew bah-tees-tehr sohn roh-mehn
        english: Are the baptistery columns Roman?
        responses:
          - target: Oui, on les a réutilisées.
            pronunciation: wee, ohn lay zah ray-ew-tee-lee-zay
            meaning: Yes, they were reused.
          - target: Oui, c’est la partie la plus ancienne.
            pronunciation: wee, seh lah pahr-tee lah plew zahn-syehn
            meaning: Yes, it’s the oldest part.
      organs:
        isSmallTalk: true
        target: Pourquoi il y a deux orgues face à face ?
        pronunciation: poor-kwah eel yah duh zorg fahs ah fahs
        english: Why are there two organs facing each other?
        responses:
          - target: L’un des deux est faux.
            pronunciation: lan day duh eh foh
            meaning: One of them is a dummy.
          - target: Pour la symétrie, un seul joue.
            pronunciation: poor lah see-may-tree, an suhl zhoo
            meaning: For symmetry. Only one plays.
  vasarely:
    name: Fondation Vasarely
    englishName: Vasarely Foundation
    scenario: museum
    position: [43.5212, 5.4245]
    matchRadiusM: 110
    note: >-
      The father of Op Art designed this building of hexagonal halls for his own giant works. Ask for “les alvéoles”, as the halls are
      called. Walk slowly past each work to see it shift, and keep your hands off the surfaces.
    phrases:
      cells:
        answerInput: number
        target: Il y a combien d’alvéoles à visiter ?
        pronunciation: eel yah kohn-byan dahl-vay-ol ah vee-zee-tay
        english: How many hexagonal halls are there to see?
        responses:
          - target: Sept, au rez-de-chaussée.
            pronunciation: seht, oh rayd-shoh-say
            meaning: Seven, on the ground floor.
          - target: Sept, plus l’exposition en haut.
            pronunciation: seht, plews lehks-poh-zee-syohn ahn oh
            meaning: Seven, plus the exhibition upstairs.
      dizzy:
        target: Ces motifs me donnent le tournis, où est-ce que je peux m’asseoir ?
        pronunciation: say moh-teef muh don luh toor-nee, oo ehs kuh zhuh puh mah-swahr
        english: These patterns make me dizzy. Where can I sit?
        responses:
          - target: Dans le hall, face au jardin.
            pronunciation: dahn luh ohl, fahs oh zhahr-dan
            meaning: In the foyer, facing the garden.
          - target: Prenez ma chaise, ça arrive souvent.
            pronunciation: pruh-nay mah shehz, sah ah-reev soo-vahn
            meaning: Take my chair, it often happens.
      flat:
        isSmallTalk: true
        target: Ce mur est plat ou en relief ?
        pronunciation: suh mewr eh plah oo ahn ruh-lyehf
        english: Is this wall flat or in relief?
        responses:
          - target: Tout plat, regardez de côté.
            pronunciation: too plah, ruh-gahr-day duh koh-tay
            meaning: Completely flat. Look from the side.
          - target: C’est votre œil qui vous trompe.
            pronunciation: seh votr uhy kee voo trohnp
            meaning: Your eyes are tricking you.
      renault:
        isSmallTalk: true
        target: C’est lui qui a dessiné le logo Renault ?
        pronunciation: seh lwee kee ah day-see-nay luh loh-goh ruh-noh
        english: Did he design the Renault logo?
        responses:
          - target: Oui, avec son fils.
            pronunciation: wee, ah-vehk sohn fees
            meaning: Yes, with his son.
          - target: Celui des années soixante-dix.
            pronunciation: suh-lwee day zah-nay swah-sahnt-dees
            meaning: The 1970s one.
  bechard:
    name: Béchard
    scenario: bakery
    position: [43.5262, 5.4472]
    matchRadiusM: 35
    note: >-
      This pastry shop has been on the Cours Mirabeau since the nineteenth century. The local sweet is the calisson, a lozenge of almond and
      candied melon. Wait for an assistant, and say “C’est pour offrir” if your box is a present.
    phrases:
      calissons:
        target: Une petite boîte de calissons d’Aix.
        pronunciation: ewn puh-teet bwaht duh kah-lee-sohn dehks
        english: A small box of Aix calissons.
        responses:
          - target: La boîte en losange ?
            pronunciation: lah bwaht ahn loh-zahnzh
            meaning: The diamond-shaped box?
          - target: En sachet, c’est moins cher.
            pronunciation: ahn sah-sheh, seh mwan shehr
            meaning: They’re cheaper in a bag.
      wafer:
        target: La feuille sous le calisson se mange ?
        pronunciation: lah fuhy soo luh kah-lee-sohn suh mahnzh
        english: Do you eat the paper under the calisson?
        responses:
          - target: Oui, c’est du pain azyme.
            pronunciation: wee, seh dew pan ah-zeem
            meaning: Yes, it’s wafer.
          - target: Oui, tout se mange.
            pronunciation: wee, too suh mahnzh
            meaning: Yes, you eat all of it.
      thirteen:
        target: Vous préparez les treize desserts de Noël ?
        pronunciation: voo pray-pah-ray lay trehz day-sehr duh noh-ehl
        english: Do you do the thirteen Christmas desserts?
        responses:
          - target: Oui, avec les deux nougats.
            pronunciation: wee, ah-vehk lay duh noo-gah
            meaning: Yes, with both kinds of nougat.
          - target: En décembre seulement.
            pronunciation: ahn day-sahnbr suhl-mahn
            meaning: Only in December.
      kings:
        isSmallTalk: true
        target: Le gâteau des rois provençal, c’est une brioche ?
        pronunciation: luh gah-toh day rwah proh-vahn-sahl, seh tewn bree-yosh
        english: Is the Provençal Epiphany cake a brioche?
        responses:
          - target: Oui, aux fruits confits.
            pronunciation: wee, oh frwee kohn-fee
            meaning: Yes, with candied fruit.
          - target: Oui, attention à la fève.
            pronunciation: wee, ah-tahn-syohn ah lah fehv
            meaning: Yes. Watch out for the charm inside.
  richelme:
    name: Marché de la place Richelme
    scenario: market
    position: [43.5293, 5.448]
    matchRadiusM: 45
    note: >-
      Local growers sell under the plane trees here every morning. Greet the grower and ask “C’est votre production ?” to learn what comes
      from their own farm. Bring a bag and coins, and do not squeeze the melons.
    phrases:
      oil:
        target: Cette huile d’olive vient du pays d’Aix ?
        pronunciation: seht weel doh-leev vyan dew pay-ee dehks
        english: Is this olive oil from around Aix?
        responses:
          - target: Oui, de nos propres arbres.
            pronunciation: wee, duh noh propr zahrbr
            meaning: Yes, from our own trees.
          - target: Oui, fruité vert ou fruité noir ?
            pronunciation: wee, frwee-tay vehr oo frwee-tay nwahr
            meaning: Yes. The grassy one or the mellow one?
      banon:
        target: Le fromage dans les feuilles, c’est du banon ?
        pronunciation: luh froh-mahzh dahn lay fuhy, seh dew bah-nohn
        english: Is the cheese wrapped in leaves Banon?
        responses:
          - target: Oui, ce sont des feuilles de châtaignier.
            pronunciation: wee, suh sohn day fuhy duh shah-teh-nyay
            meaning: Yes, they’re chestnut leaves.
          - target: Oui, un chèvre bien crémeux.
            pronunciation: wee, an shehvr byan kray-muh
            meaning: Yes, a really creamy goat’s cheese.
      pistou:
        target: Il me faut de quoi faire une soupe au pistou.
        pronunciation: eel muh foh duh kwah fehr ewn soop oh pees-too
        english: I need the makings of a pistou soup.
        responses:
          - target: Haricots, courgettes et basilic, alors.
            pronunciation: ah-ree-koh, koor-zheht ay bah-zee-leek, ah-lor
            meaning: Beans, courgettes and basil, then.
          - target: Pour combien ? Je vous prépare tout.
            pronunciation: poor kohn-byan, zhuh voo pray-pahr too
            meaning: For how many? I’ll put it all together.
      lavender:
        target: C’est de la lavande fine ou du lavandin ?
        pronunciation: seh duh lah lah-vahnd feen oo dew lah-vahn-dan
        english: Is this true lavender or lavandin?
        responses:
          - target: Du lavandin, de Valensole.
            pronunciation: dew lah-vahn-dan, duh vah-lahn-sol
            meaning: Lavandin, from Valensole.
          - target: De la fine, sentez la différence.
            pronunciation: duh lah feen, sahn-tay lah dee-fay-rahns
            meaning: True lavender. Smell the difference.
  camp-des-milles:
    name: Camp des Milles
    kind: Memorial
    scenario: museum
    position: [43.5035, 5.383]
    matchRadiusM: 200
    note: >-
      This tile factory was an internment and deportation camp from 1939 to 1942. Allow three hours, dress warmly in winter and visit
      quietly.
    phrases:
      murals:
        target: Où sont les peintures des internés ?
        pronunciation: oo sohn lay pan-tewr day zan-tehr-nay
        english: Where are the internees’ murals?
        responses:
          - target: Dans l’ancien réfectoire des gardiens.
            pronunciation: dahn lahn-syan ray-fehk-twahr day gahr-dyan
            meaning: In the guards’ former canteen.
          - target: Dehors, dans un bâtiment à part.
            pronunciation: duh-or, dahn zan bah-tee-mahn ah pahr
            meaning: Outside, in a separate building.
      wagon:
        target: Comment rejoindre le wagon du souvenir ?
        pronunciation: koh-mahn ruh-zhwandr luh vah-gohn dew soov-neer
        english: How do we get to the memorial railway wagon?
        responses:
          - target: Par le chemin des Déportés.
            pronunciation: pahr luh shuh-man day day-por-tay
            meaning: Along the Deportees’ Path.
          - target: En sortant, près de la voie ferrée.
            pronunciation: ahn sor-tahn, preh duh lah vwah feh-ray
            meaning: On your way out, by the railway line.
      age:
        answerInput: number
        target: À partir de quel âge conseillez-vous le mémorial ?
        pronunciation: ah pahr-teer duh kehl ahzh kohn-say-yay voo luh may-moh-ryahl
        english: From what age do you recommend the memorial?
        responses:
          - target: À partir de dix ans, avec un adulte.
            pronunciation: ah pahr-teer duh dee zahn, ah-vehk an nah-dewlt
            meaning: From ten, with an adult.
          - target: Certains films sont durs pour les petits.
            pronunciation: sehr-tan feelm sohn dewr poor lay puh-tee
            meaning: Some films are hard for young children.
      ernst:
        isSmallTalk: true
        target: Max Ernst a été interné ici ?
        pronunciation: mahks ehrnst ah ay-tay an-tehr-nay ee-see
        english: Was Max Ernst interned here?
        responses:
          - target: Oui, avec beaucoup d’autres artistes.
            pronunciation: wee, ah-vehk boh-koo dohtr zahr-teest
            meaning: Yes, with many other artists.
          - target: Oui, au début de la guerre.
            pronunciation: wee, oh day-bew duh lah gehr
            meaning: Yes, at the start of the war.
  gare-tgv:
    name: Gare d’Aix-en-Provence TGV
    scenario: train_station
    position: [43.4552, 5.3172]
    matchRadiusM: 250
    note: >-
      The high-speed station is on a plateau well outside the city. Coaches run to central Aix and to Marseille airport. Ask for “la
      navette” and name which of the two you want before your case goes in the hold.
    phrases:
      centre:
        target: Où prend-on le car pour Aix centre ?
        pronunciation: oo prahn tohn luh kahr poor ehks sahntr
        english: Where do we catch the coach to central Aix?
        responses:
          - target: Au niveau inférieur.
            pronunciation: oh nee-voh an-fay-ryuhr
            meaning: On the lower level.
          - target: En bas, vérifiez bien le sens.
            pronunciation: ahn bah, vay-ree-fyay byan luh sahns
            meaning: Downstairs. Check the direction.
      train:
        target: Il n’y a pas de train pour le centre d’Aix ?
        pronunciation: eel nyah pah duh tran poor luh sahntr dehks
        english: Is there no train to central Aix?
        responses:
          - target: Non, les deux gares ne sont pas reliées.
            pronunciation: nohn, lay duh gahr nuh sohn pah ruh-lee-yay
            meaning: No, the two stations aren’t linked.
          - target: Non, c’est le car ou le taxi.
            pronunciation: nohn, seh luh kahr oo luh tahk-see
            meaning: No, it’s the coach or a taxi.
      airport:
        answerInput: number
        target: Marignane est à combien de temps d’ici ?
        pronunciation: mah-ree-nyahnn eh tah kohn-byan duh tahn dee-see
        english: How long does it take to get to Marseille airport?
        responses:
          - target: Un petit quart d’heure en car.
            pronunciation: an puh-tee kahr duhr ahn kahr
            meaning: Just under a quarter of an hour by coach.
          - target: Dix minutes en taxi.
            pronunciation: dee mee-newt ahn tahk-see
            meaning: Ten minutes by taxi.
      rotonde:
        target: Le car s’arrête près de la Rotonde ?
        pronunciation: luh kahr sah-reht preh duh lah roh-tohnd
        english: Does the coach stop near the Rotonde fountain?
        responses:
          - target: À la gare routière, tout près.
            pronunciation: ah lah gahr roo-tyehr, too preh
            meaning: At the bus station, close by.
          - target: Il reste dix minutes de marche.
            pronunciation: eel rehst dee mee-newt duh mahrsh
            meaning: It’s a further ten-minute walk.
