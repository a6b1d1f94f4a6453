name: Montpellier
countryCode: FR
position: [43.6109, 3.8772]
radiusKm: 13
venues:
  fabre:
    name: Musée Fabre
    scenario: museum
    position: [43.6117, 3.8802]
    matchRadiusM: 70
    note: >-
      The museum is known for Courbet, for the local Impressionist Bazille, and for a wing of black paintings by Soulages. The route winds
      through several buildings, so ask for the painter by name.
    phrases:
      soulages:
        target: Où est l’aile Soulages ?
        pronunciation: oo eh lehl soo-lahzh
        english: Where’s the Soulages wing?
        responses:
          - target: En fin de parcours, derrière le mur de verre.
            pronunciation: ahn fan duh pahr-koor, deh-ryehr luh mewr duh vehr
            meaning: At the end of the route, behind the glass wall.
          - target: Je vous indique un raccourci.
            pronunciation: zhuh voo zan-deek an rah-koor-see
            meaning: I’ll show you a short cut.
      courbet:
        target: Je cherche Bonjour Monsieur Courbet.
        pronunciation: zhuh shehrsh bohn-zhoor muh-syuh koor-beh
        english: I’m looking for Bonjour Monsieur Courbet.
        responses:
          - target: La Rencontre ? Salle Courbet.
            pronunciation: lah rahn-kohntr, sahl koor-beh
            meaning: The Meeting? In the Courbet room.
          - target: À l’étage, après Delacroix.
            pronunciation: ah lay-tahzh, ah-preh duh-lah-krwah
            meaning: Upstairs, after Delacroix.
      mansion:
        target: L’hôtel de Cabrières est ouvert cet après-midi ?
        pronunciation: loh-tehl duh kah-bree-yehr eh too-vehr seht ah-preh mee-dee
        english: Is the Cabrières mansion open this afternoon?
        responses:
          - target: Oui, c’est juste à côté.
            pronunciation: wee, seh zhewst ah koh-tay
            meaning: Yes, it’s just next door.
          - target: Non, seulement certains jours.
            pronunciation: nohn, suhl-mahn sehr-tan zhoor
            meaning: No, only on certain days.
      bazille:
        isSmallTalk: true
        target: Bazille était de Montpellier ?
        pronunciation: bah-zeey ay-teh duh mohn-puh-lyay
        english: Was Bazille from Montpellier?
        responses:
          - target: Oui, il a peint les environs.
            pronunciation: wee, eel ah pan lay zahn-vee-rohn
            meaning: Yes, he painted the countryside here.
          - target: Oui, il est mort à vingt-huit ans.
            pronunciation: wee, eel eh mor ah vant-weet ahn
            meaning: Yes, he died at twenty-eight.
      black:
        isSmallTalk: true
        target: Pourquoi ces toiles sont toutes noires ?
        pronunciation: poor-kwah say twahl sohn toot nwahr
        english: Why are these canvases all black?
        responses:
          - target: Déplacez-vous, la lumière change.
            pronunciation: day-plah-say voo, lah lew-myehr shahnzh
            meaning: Move about, and the light changes.
          - target: Il peignait avec les reflets.
            pronunciation: eel peh-nyeh ah-vehk lay ruh-fleh
            meaning: He painted with reflections.
  cathedrale:
    name: Cathédrale Saint-Pierre
    englishName: Montpellier Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [43.6133, 3.8742]
    matchRadiusM: 55
    note: >-
      Two huge round pillars hold up the porch of this fortress-like cathedral. The medical school occupies its former monastery. That is a
      working faculty, so ask the tourist office about tours of “la faculté de médecine” rather than walking in. In the nave, keep still
      during Mass.
    phrases:
      medicine:
        target: La faculté de médecine, à côté, se visite ?
        pronunciation: lah fah-kewl-tay duh mayd-seen, ah koh-tay, suh vee-zeet
        english: Can we visit the medical school next door?
        responses:
          - target: Avec l’office de tourisme.
            pronunciation: ah-vehk loh-fees duh too-reesm
            meaning: With the tourist office.
          - target: Pas librement, il y a des cours.
            pronunciation: pah lee-bruh-mahn, eel yah day koor
            meaning: Not on your own, there are classes.
      bourdon:
        target: Où est La Chute de Simon le Magicien ?
        pronunciation: oo eh lah shewt duh see-mohn luh mah-zhee-syan
        english: Where’s The Fall of Simon Magus?
        responses:
          - target: Dans le transept.
            pronunciation: dahn luh trahn-sehpt
            meaning: In the transept.
          - target: C’est le très grand tableau, là-bas.
            pronunciation: seh luh treh grahn tah-bloh, lah bah
            meaning: It’s the very big painting over there.
      porch:
        isSmallTalk: true
        target: À quoi servent ces deux énormes piliers ?
        pronunciation: ah kwah sehrv say duh zay-norm pee-lyay
        english: What are these two enormous pillars for?
        responses:
          - target: Ils soutiennent le porche.
            pronunciation: eel soo-tyehn luh porsh
            meaning: They hold up the porch.
          - target: À impressionner, surtout !
            pronunciation: ah an-preh-syoh-nay, sewr-too
            meaning: Mainly to impress!
      pope:
        isSmallTalk: true
        target: Quel pape a fait bâtir l’église ?
        pronunciation: kehl pahp ah feh bah-teer lay-gleez
        english: Which pope had the church built?
        responses:
          - target: Urbain cinq.
            pronunciation: ewr-ban sank
            meaning: Urban V.
          - target: Un pape d’Avignon, qui avait étudié ici.
            pronunciation: an pahp dah-vee-nyohn, kee ah-veh tay-tew-dyay ee-see
            meaning: An Avignon pope who had studied here.
  jardin-des-plantes:
    name: Jardin des Plantes de Montpellier
    englishName: Montpellier Botanical Garden
    kind: Garden
    scenario: outdoor_sight
    position: [43.6145, 3.8718]
    matchRadiusM: 150
    note: >-
      France’s oldest botanical garden was founded in 1593 to teach medical students. It still belongs to the university, so stay off the
      beds.
    phrases:
      wishes:
        target: Où est l’arbre où l’on glisse des vœux ?
        pronunciation: oo eh lahrbr oo lohn glees day vuh
        english: Where’s the tree that people tuck wishes into?
        responses:
          - target: Sur la butte, le vieux tronc creux.
            pronunciation: sewr lah bewt, luh vyuh trohn kruh
            meaning: On the mound, the old hollow trunk.
          - target: Là-haut. Ne lisez pas ceux des autres !
            pronunciation: lah oh, nuh lee-zay pah suh day zohtr
            meaning: Up there. Don’t read other people’s!
      lotus:
        target: Les lotus du bassin sont en fleur ?
        pronunciation: lay loh-tews dew bah-san sohn tahn fluhr
        english: Are the lotuses on the pond in flower?
        responses:
          - target: Oui, tout l’été.
            pronunciation: wee, too lay-tay
            meaning: Yes, all summer.
          - target: Pas encore, revenez en juillet.
            pronunciation: pah zahn-kor, ruh-vuh-nay ahn zhwee-yeh
            meaning: Not yet, come back in July.
      peyrou:
        target: Le Peyrou et l’aqueduc sont près d’ici ?
        pronunciation: luh peh-roo ay lahk-dewk sohn preh dee-see
        english: Are the Peyrou and the aqueduct near here?
        responses:
          - target: Juste au-dessus, remontez le boulevard.
            pronunciation: zhewst oh duh-sew, ruh-mohn-tay luh bool-vahr
            meaning: Just above, go up the boulevard.
          - target: Oui, allez-y au coucher du soleil.
            pronunciation: wee, ah-lay zee oh koo-shay dew soh-lehy
            meaning: Yes, go at sunset.
      ginkgo:
        isSmallTalk: true
        answerInput: number
        target: Ce ginkgo a quel âge ?
        pronunciation: suh zhan-koh ah kehl ahzh
        english: How old is this ginkgo?
        responses:
          - target: Plus de deux siècles.
            pronunciation: plews duh duh syehkl
            meaning: Over two centuries.
          - target: Il date de la Révolution.
            pronunciation: eel daht duh lah ray-voh-lew-syohn
            meaning: It dates from the Revolution.
  planet-ocean:
    name: Planet Ocean
    kind: Aquarium
    scenario: attraction
    position: [43.603, 3.918]
    matchRadiusM: 90
    note: >-
      An aquarium and a planetarium share one building at the Odysseum centre, on tram line 1. Ask for the day’s show times as you go in,
      and do not tap the glass.
    phrases:
      stars:
        target: La séance d’astronomie est incluse avec l’aquarium ?
        pronunciation: lah say-ahns dahs-troh-noh-mee eh tan-klewz ah-vehk lah-kwah-ryom
        english: Is the astronomy show included with the aquarium?
        responses:
          - target: Oui, c’est le même billet.
            pronunciation: wee, seh luh mehm bee-yeh
            meaning: Yes, it’s the same ticket.
          - target: Oui, selon les places.
            pronunciation: wee, suh-lohn lay plahs
            meaning: Yes, subject to space.
      storm:
        target: Le simulateur de tempête donne le mal de mer ?
        pronunciation: luh see-mew-lah-tuhr duh tahn-peht don luh mahl duh mehr
        english: Does the storm simulator make you seasick?
        responses:
          - target: Un peu, tenez la barre.
            pronunciation: an puh, tuh-nay lah bahr
            meaning: A little. Hold the rail.
          - target: Vous pouvez le contourner.
            pronunciation: voo poo-vay luh kohn-toor-nay
            meaning: You can go round it.
      penguins:
        answerInput: time
        target: Quand nourrit-on les manchots ?
        pronunciation: kahn noo-ree tohn lay mahn-shoh
        english: When are the penguins fed?
        responses:
          - target: C’est sur le programme du jour.
            pronunciation: seh sewr luh proh-grahm dew zhoor
            meaning: It’s on today’s programme.
          - target: Ils viennent de manger.
            pronunciation: eel vyehn duh mahn-zhay
            meaning: They’ve just eaten.
      rays:
        target: On peut s’asseoir devant le bassin des raies ?
        pronunciation: ohn puh sah-swahr duh-vahn luh bah-san day reh
        english: Can we sit in front of the ray tank?
        responses:
          - target: Oui, il y a des gradins.
            pronunciation: wee, eel yah day grah-dan
            meaning: Yes, there’s tiered seating.
          - target: Oui, l’animation va commencer.
            pronunciation: wee, lah-nee-mah-syohn vah koh-mahn-say
            meaning: Yes, the talk is about to start.
  flaugergues:
    name: Château de Flaugergues
    scenario: winery
    position: [43.6108, 3.9205]
    matchRadiusM: 150
    note: >-
      The city has grown around this seventeenth-century country house and its vines. The family still lives here, so the interior is by
      guided visit. Say on arrival whether you want “les jardins”, “le château” or “une dégustation” of the estate’s wine.
    phrases:
      gardens:
        target: On peut voir les jardins avant de déguster ?
        pronunciation: ohn puh vwahr lay zhahr-dan ah-vahn duh day-gews-tay
        english: Can we see the gardens before we taste?
        responses:
          - target: Oui, allez jusqu’aux bambous.
            pronunciation: wee, ah-lay zhews-koh bahn-boo
            meaning: Yes, go as far as the bamboos.
          - target: Oui, prenez un billet au caveau.
            pronunciation: wee, pruh-nay an bee-yeh oh kah-voh
            meaning: Yes, get a ticket in the wine shop.
      mejanelle:
        target: Vos vins viennent du terroir de la Méjanelle ?
        pronunciation: voh van vyehn dew teh-rwahr duh lah may-zhah-nehl
        english: Are your wines from the Méjanelle area?
        responses:
          - target: Oui, sur des galets roulés.
            pronunciation: wee, sewr day gah-leh roo-lay
            meaning: Yes, grown on rounded pebbles.
          - target: Oui, les vignes sont tout autour.
            pronunciation: wee, lay veeny sohn too toh-toor
            meaning: Yes, the vines are all around.
      syrah:
        target: Ce rouge, c’est plutôt syrah ou grenache ?
        pronunciation: suh roozh, seh plew-toh see-rah oo gruh-nahsh
        english: Is this red more Syrah or Grenache?
        responses:
          - target: Les deux, avec du mourvèdre.
            pronunciation: lay duh, ah-vehk dew moor-vehdr
            meaning: Both, with some Mourvèdre.
          - target: La syrah domine, d’où le poivre.
            pronunciation: lah see-rah doh-meen, doo luh pwahvr
            meaning: Syrah leads, hence the pepper.
      folly:
        isSmallTalk: true
        target: Pourquoi appelle-t-on cette maison une folie ?
        pronunciation: poor-kwah ah-pehl tohn seht meh-zohn ewn foh-lee
        english: Why is this house called a folly?
        responses:
          - target: C’était une maison de plaisance.
            pronunciation: say-teh tewn meh-zohn duh pleh-zahns
            meaning: It was a country retreat.
          - target: Ça viendrait du mot feuillée.
            pronunciation: sah vyan-dreh dew moh fuh-yay
            meaning: It’s said to come from a word for foliage.
  halles-castellane:
    name: Halles Castellane
    scenario: market
    position: [43.6101, 3.8768]
    matchRadiusM: 45
    note: >-
      This iron market hall sits in the middle of the old town, which locals call “l’Écusson”. Greet the stallholder and ask for “une
      tielle”, the spicy octopus pie from Sète. Say “à manger tout de suite” if you would like it warmed, and pay at each stall.
    phrases:
      tielle:
        target: Une tielle sétoise, s’il vous plaît.
        pronunciation: ewn tyehl say-twahz, seel voo pleh
        english: A Sète octopus pie, please.
        responses:
          - target: Elle est un peu piquante.
            pronunciation: ehl eh tan puh pee-kahnt
            meaning: It’s slightly spicy.
          - target: Je vous la réchauffe ?
            pronunciation: zhuh voo lah ray-shohf
            meaning: Shall I warm it up?
      pelardon:
        target: Deux pélardons des Cévennes, pas trop secs.
        pronunciation: duh pay-lahr-dohn day say-vehn, pah troh sehk
        english: Two Cévennes goat’s cheeses, not too dry.
        responses:
          - target: Ceux-ci ont deux semaines.
            pronunciation: suh see ohn duh suh-mehn
            meaning: These are two weeks old.
          - target: Essayez-les avec du miel.
            pronunciation: ay-say-yay lay ah-vehk dew myehl
            meaning: Try them with honey.
      lucques:
        target: Ces olives en croissant, ce sont des lucques ?
        pronunciation: say zoh-leev ahn krwah-sahn, suh sohn day lewk
        english: Are these crescent-shaped olives Lucques?
        responses:
          - target: Oui, les meilleures du pays.
            pronunciation: wee, lay meh-yuhr dew pay-ee
            meaning: Yes, the best in the region.
          - target: Non, des picholines.
            pronunciation: nohn, day pee-shoh-leen
            meaning: No, Picholines.
      grisettes:
        target: Où trouver des grisettes de Montpellier ?
        pronunciation: oo troo-vay day gree-zeht duh mohn-puh-lyay
        english: Where can I find Montpellier’s honey and liquorice sweets?
        responses:
          - target: À l’épicerie fine, là.
            pronunciation: ah lay-pees-ree feen, lah
            meaning: At the delicatessen there.
          - target: L’office de tourisme en vend.
            pronunciation: loh-fees duh too-reesm ahn vahn
            meaning: The tourist office sells them.
  arceaux:
    name: Marché des Arceaux
    scenario: market
    position: [43.6117, 3.866]
    matchRadiusM: 130
    note: >-
      Farmers set up under the arches of the aqueduct twice a week. Many are organic growers, and most prefer small notes. Ask “C’est à qui
      ?” to find whose turn it is, and try a “pélardon”, the little Cévennes goat’s cheese.
    phrases:
      onions:
        target: Un filet d’oignons doux des Cévennes.
        pronunciation: an fee-leh doh-nyohn doo day say-vehn
        english: A net of sweet Cévennes onions.
        responses:
          - target: Ils ne font pas pleurer.
            pronunciation: eel nuh fohn pah pluh-ray
            meaning: They won’t make you cry.
          - target: Mangez-les crus, en salade.
            pronunciation: mahn-zhay lay krew, ahn sah-lahd
            meaning: Eat them raw, in a salad.
      oysters:
        target: Vos huîtres viennent de Bouzigues ?
        pronunciation: voh zweetr vyehn duh boo-zeeg
        english: Are your oysters from Bouzigues?
        responses:
          - target: Oui, de l’étang de Thau.
            pronunciation: wee, duh lay-tahn duh toh
            meaning: Yes, from the Thau lagoon.
          - target: Oui, je vous en ouvre six ?
            pronunciation: wee, zhuh voo zahn noovr sees
            meaning: Yes, shall I open six for you?
      honey:
        target: Le miel de garrigue a quel goût ?
        pronunciation: luh myehl duh gah-reeg ah kehl goo
        english: What does the garrigue honey taste like?
        responses:
          - target: De thym et de romarin.
            pronunciation: duh tan ay duh roh-mah-ran
            meaning: Of thyme and rosemary.
          - target: Prenez un bâtonnet et goûtez.
            pronunciation: pruh-nay an bah-toh-neh ay goo-tay
            meaning: Take a stick and try it.
      aqueduct:
        isSmallTalk: true
        target: L’aqueduc au-dessus de nous est romain ?
        pronunciation: lahk-dewk oh duh-sew duh noo eh roh-man
        english: Is the aqueduct above us Roman?
        responses:
          - target: Non, du dix-huitième.
            pronunciation: nohn, dew deez-wee-tyehm
            meaning: No, eighteenth century.
          - target: Non, mais il imite le pont du Gard.
            pronunciation: nohn, meh eel ee-meet luh pohn dew gahr
            meaning: No, but it imitates the Pont du Gard.
  comedie:
    name: Comédie
    scenario: metro_bus
    position: [43.6084, 3.8798]
    matchRadiusM: 70
    note: >-
      Trams cross the main square with no kerb or barrier, so look both ways. Residents travel free, but visitors need a ticket.
    phrases:
      free:
        target: Le tram est gratuit aussi pour les touristes ?
        pronunciation: luh trahm eh grah-twee oh-see poor lay too-reest
        english: Is the tram free for tourists too?
        responses:
          - target: Non, seulement pour les habitants.
            pronunciation: nohn, suhl-mahn poor lay zah-bee-tahn
            meaning: No, only for residents.
          - target: Non, prenez un ticket sur l’appli.
            pronunciation: nohn, pruh-nay an tee-keh sewr lah-plee
            meaning: No, get a ticket on the app.
      beach:
        answerInput: number
        target: Quel tram va le plus près de la mer ?
        pronunciation: kehl trahm vah luh plew preh duh lah mehr
        english: Which tram gets closest to the sea?
        responses:
          - target: La trois, depuis la gare.
            pronunciation: lah trwah, duh-pwee lah gahr
            meaning: Line three, from the station.
          - target: Vers Pérols, puis une navette ou à pied.
            pronunciation: vehr pay-rol, pwee ewn nah-veht oo ah pyay
            meaning: Towards Pérols, then a shuttle or a walk.
      swallows:
        target: Le tram bleu aux hirondelles va à Antigone ?
        pronunciation: luh trahm bluh oh zee-rohn-dehl vah ah ahn-tee-gon
        english: Does the blue tram with swallows go to Antigone?
        responses:
          - target: Oui, c’est la ligne un.
            pronunciation: wee, seh lah leeny an
            meaning: Yes, that’s line one.
          - target: Oui, mais à pied, c’est aussi rapide.
            pronunciation: wee, meh ah pyay, seh toh-see rah-peed
            meaning: Yes, but it’s just as quick on foot.
      graces:
        target: On m’a donné rendez-vous aux Trois Grâces.
        pronunciation: ohn mah doh-nay rahn-day voo oh trwah grahs
        english: I’m meant to meet someone at the Three Graces.
        responses:
          - target: C’est la fontaine, devant l’Opéra.
            pronunciation: seh lah fohn-tehn, duh-vahn loh-pay-rah
            meaning: That’s the fountain in front of the opera house.
          - target: Juste là, comme tout le monde !
            pronunciation: zhewst lah, kom too luh mohnd
            meaning: Right there, like everyone else!
  saint-roch:
    name: Gare de Montpellier-Saint-Roch
    scenario: train_station
    position: [43.6047, 3.8807]
    matchRadiusM: 160
    note: >-
      This is the central station. Some high-speed trains use Sud de France instead, well outside town, so read your ticket.
    phrases:
      sud:
        target: Mon train part de Sud de France, c’est loin ?
        pronunciation: mohn tran pahr duh sewd duh frahns, seh lwan
        english: My train leaves from Sud de France. Is that far?
        responses:
          - target: Oui, comptez une bonne demi-heure.
            pronunciation: wee, kohn-tay ewn bon duh-mee uhr
            meaning: Yes, allow a good half hour.
          - target: Prenez un taxi si vous êtes pressé.
            pronunciation: pruh-nay an tahk-see see voo zeht preh-say
            meaning: Take a taxi if you’re in a hurry.
      sete:
        target: Il y a souvent des trains pour Sète ?
        pronunciation: eel yah soo-vahn day tran poor seht
        english: Are there frequent trains to Sète?
        responses:
          - target: Oui, c’est à un quart d’heure.
            pronunciation: wee, seh tah an kahr duhr
            meaning: Yes, it’s a quarter of an hour away.
          - target: Environ deux par heure.
            pronunciation: ahn-vee-rohn duh pahr uhr
            meaning: About two an hour.
      nimes:
        target: Pour les arènes, je descends à Nîmes Centre ?
        pronunciation: poor lay zah-rehn, zhuh day-sahn ah neem sahntr
        english: For the Roman arena, do I get off at Nîmes Centre?
        responses:
          - target: Oui, elles sont à cinq minutes.
            pronunciation: wee, ehl sohn tah sank mee-newt
            meaning: Yes, it’s five minutes away.
          - target: Oui, surtout pas à Pont-du-Gard.
            pronunciation: wee, sewr-too pah ah pohn dew gahr
            meaning: Yes, definitely not at Pont-du-Gard.
      barcelona:
        target: Le direct pour Barcelone passe par ici ?
        pronunciation: luh dee-rehkt poor bahr-suh-lon pahs pahr ee-see
        english: Does the direct Barcelona train call here?
        responses:
          - target: Oui, avec réservation obligatoire.
            pronunciation: wee, ah-vehk ray-zehr-vah-syohn oh-blee-gah-twahr
            meaning: Yes, and you must reserve.
          - target: Vérifiez la gare sur votre billet.
            pronunciation: vay-ree-fyay lah gahr sewr votr bee-yeh
            meaning: Check the station on your ticket.
  mediterranee:
    name: Aéroport Montpellier Méditerranée
    englishName: Montpellier Airport
    scenario: airport
    position: [43.579, 3.959]
    matchRadiusM: 1000
    note: >-
      This small airport lies among the lagoons between the city and the sea. A shuttle bus connects with the tram. Ask for “la navette pour
      le tram”, and check that your ticket covers both. Older locals still call the airport “Fréjorgues”.
    phrases:
      shuttle:
        target: La navette rejoint le tram à quel arrêt ?
        pronunciation: lah nah-veht ruh-zhwan luh trahm ah kehl ah-reh
        english: At which stop does the shuttle meet the tram?
        responses:
          - target: Le chauffeur vous le dira.
            pronunciation: luh shoh-fuhr voo luh dee-rah
            meaning: The driver will tell you.
          - target: Au terminus, tout le monde descend.
            pronunciation: oh tehr-mee-news, too luh mohnd day-sahn
            meaning: At the last stop, where everyone gets off.
      grande-motte:
        target: Un taxi pour La Grande-Motte, c’est long ?
        pronunciation: an tahk-see poor lah grahnd mot, seh lohn
        english: Does a taxi to La Grande-Motte take long?
        responses:
          - target: Un quart d’heure, sans bouchons.
            pronunciation: an kahr duhr, sahn boo-shohn
            meaning: A quarter of an hour, without traffic.
          - target: Aujourd’hui, comptez une bonne demi-heure.
            pronunciation: oh-zhoor-dwee, kohn-tay ewn bon duh-mee uhr
            meaning: Today, allow a good half hour.
      camargue:
        target: Quelle route prendre pour Aigues-Mortes ?
        pronunciation: kehl root prahndr poor ehg mort
        english: Which road do I take for Aigues-Mortes?
        responses:
          - target: Suivez La Grande-Motte, puis tout droit.
            pronunciation: swee-vay lah grahnd mot, pwee too drwah
            meaning: Follow La Grande-Motte, then straight on.
          - target: Celle de la côte, sans péage.
            pronunciation: sehl duh lah koht, sahn pay-ahzh
            meaning: The coast road, with no toll.
      flamingos:
        isSmallTalk: true
        target: C’étaient des flamants roses, à l’atterrissage ?
        pronunciation: say-teh day flah-mahn rohz, ah lah-teh-ree-sahzh
        english: Were those flamingos as we landed?
        responses:
          - target: Oui, sur l’étang de l’Or.
            pronunciation: wee, sewr lay-tahn duh lor
            meaning: Yes, on the Étang de l’Or.
          - target: Oui, il y en a toute l’année.
            pronunciation: wee, eel yahn nah toot lah-nay
            meaning: Yes, they’re here all year.
