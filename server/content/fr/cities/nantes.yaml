name: Nantes
countryCode: FR
position: [47.2184, -1.5536]
radiusKm: 12
venues:
  machines:
    name: Les Machines de l’île
    englishName: Machines of the Isle of Nantes
    scenario: attraction
    position: [47.2065, -1.5643]
    matchRadiusM: 180
    note: >-
      Mechanical animals have taken over the old shipyards. The elephant, the gallery and the carousel each need a ticket, but anyone can
      watch the elephant walk. Name the one you want at “la billetterie”, and follow the stewards’ directions when the elephant sets off, as
      it sprays water.
    phrases:
      elephant:
        target: Il reste des places sur l’éléphant ?
        pronunciation: eel rehst day plahs sewr lay-lay-fahn
        english: Are there any places left on the elephant?
        responses:
          - target: Oui, pour le départ de seize heures.
            pronunciation: wee, poor luh day-pahr duh sehz uhr
            meaning: Yes, on the four o’clock ride.
          - target: Non, mais on le voit mieux d’en bas.
            pronunciation: nohn, meh ohn luh vwah myuh dahn bah
            meaning: No, but you see it better from the ground.
      spray:
        target: Il arrose vraiment les gens ?
        pronunciation: eel ah-rohz vreh-mahn lay zhahn
        english: Does it really spray people?
        responses:
          - target: Oui, rangez votre téléphone.
            pronunciation: wee, rahn-zhay votr tay-lay-fon
            meaning: Yes, put your phone away.
          - target: Surtout les enfants qui courent devant.
            pronunciation: sewr-too lay zahn-fahn kee koor duh-vahn
            meaning: Mostly the children who run in front.
      carousel:
        target: Les adultes peuvent monter sur le carrousel marin ?
        pronunciation: lay zah-dewlt puhv mohn-tay sewr luh kah-roo-zehl mah-ran
        english: Can adults ride the sea carousel?
        responses:
          - target: Oui, choisissez votre niveau.
            pronunciation: wee, shwah-zee-say votr nee-voh
            meaning: Yes, choose your level.
          - target: Bien sûr, et actionnez les manettes.
            pronunciation: byan sewr, ay ahk-syoh-nay lay mah-neht
            meaning: Of course, and work the levers.
      spider:
        answerInput: time
        target: Quand l’araignée se met-elle en marche ?
        pronunciation: kahn lah-reh-nyay suh meh tehl ahn mahrsh
        english: When does the spider start moving?
        responses:
          - target: Juste après le héron.
            pronunciation: zhewst ah-preh luh ay-rohn
            meaning: Just after the heron.
          - target: Suivez les machinistes dans la galerie.
            pronunciation: swee-vay lay mah-shee-neest dahn lah gahl-ree
            meaning: Follow the machinists round the gallery.
      weight:
        isSmallTalk: true
        answerInput: number
        target: Combien pèse le Grand Éléphant ?
        pronunciation: kohn-byan pehz luh grahn tay-lay-fahn
        english: How much does the Great Elephant weigh?
        responses:
          - target: Près de cinquante tonnes.
            pronunciation: preh duh san-kahnt ton
            meaning: Nearly fifty tonnes.
          - target: À peu près autant que huit vrais éléphants.
            pronunciation: ah puh preh oh-tahn kuh wee vreh zay-lay-fahn
            meaning: About as much as eight real elephants.
  chateau:
    name: Château des ducs de Bretagne
    englishName: Castle of the Dukes of Brittany
    kind: Castle
    scenario: museum
    position: [47.216, -1.5494]
    matchRadiusM: 120
    note: >-
      The courtyard and ramparts of the Breton dukes’ castle are open to all. The museum inside tells the city’s history, including its
      slave trade. Ask for “le musée d’histoire” to buy a ticket. Whether Nantes is Breton is a sensitive subject, so ask rather than
      declare.
    phrases:
      ramparts:
        target: On peut faire le tour complet des remparts ?
        pronunciation: ohn puh fehr luh toor kohn-pleh day rahn-pahr
        english: Can we walk all the way round the ramparts?
        responses:
          - target: Oui, sans billet.
            pronunciation: wee, sahn bee-yeh
            meaning: Yes, without a ticket.
          - target: Une partie est fermée pour travaux.
            pronunciation: ewn pahr-tee eh fehr-may poor trah-voh
            meaning: Part is closed for repairs.
      ship:
        target: Où est l’aquarelle du navire négrier ?
        pronunciation: oo eh lah-kwah-rehl dew nah-veer nay-gree-yay
        english: Where’s the watercolour of the slave ship?
        responses:
          - target: Dans les salles sur la traite.
            pronunciation: dahn lay sahl sewr lah treht
            meaning: In the rooms on the slave trade.
          - target: La Marie-Séraphique ? Plus loin.
            pronunciation: lah mah-ree say-rah-feek, plew lwan
            meaning: The Marie-Séraphique? Further on.
      anne:
        isSmallTalk: true
        target: Anne de Bretagne est née dans ce château ?
        pronunciation: ahnn duh bruh-tahny eh nay dahn suh shah-toh
        english: Was Anne of Brittany born in this castle?
        responses:
          - target: Oui, sa statue est devant.
            pronunciation: wee, sah stah-tew eh duh-vahn
            meaning: Yes, her statue is outside.
          - target: Oui, et elle a été deux fois reine.
            pronunciation: wee, ay ehl ah ay-tay duh fwah rehn
            meaning: Yes, and she was queen twice.
      brittany:
        isSmallTalk: true
        target: Nantes est en Bretagne, ou pas ?
        pronunciation: nahnt eh tahn bruh-tahny, oo pah
        english: Is Nantes in Brittany or not?
        responses:
          - target: Historiquement, oui.
            pronunciation: ees-toh-reek-mahn, wee
            meaning: Historically, yes.
          - target: Ne lancez pas le débat !
            pronunciation: nuh lahn-say pah luh day-bah
            meaning: Don’t start that argument!
  musee-d-arts:
    name: Musée d’arts de Nantes
    englishName: Nantes Museum of Arts
    scenario: museum
    position: [47.2195, -1.5472]
    matchRadiusM: 70
    note: >-
      A nineteenth-century palace, a chapel and a marble cube make up the city’s art museum. Contemporary work is in the Cube. Locals may
      still say “les Beaux-Arts”. Leave large bags in a locker, and ask for “le passage vers le Cube”, which is easy to miss.
    phrases:
      chapel:
        target: La chapelle de l’Oratoire est comprise ?
        pronunciation: lah shah-pehl duh loh-rah-twahr eh kohn-preez
        english: Is the Oratory chapel included?
        responses:
          - target: Oui, avec le même billet.
            pronunciation: wee, ah-vehk luh mehm bee-yeh
            meaning: Yes, on the same ticket.
          - target: Oui, quand il y a une exposition.
            pronunciation: wee, kahn teel yah ewn ehks-poh-zee-syohn
            meaning: Yes, when there’s an exhibition.
      la-tour:
        target: Où sont les trois Georges de La Tour ?
        pronunciation: oo sohn lay trwah zhorzh duh lah toor
        english: Where are the three Georges de La Tours?
        responses:
          - target: Au rez-de-chaussée du Palais.
            pronunciation: oh rayd-shoh-say dew pah-leh
            meaning: On the ground floor of the main building.
          - target: Il en manque un, il est prêté.
            pronunciation: eel ahn mahnk an, eel eh preh-tay
            meaning: One’s missing, it’s on loan.
      cube:
        target: Comment passe-t-on du Palais au Cube ?
        pronunciation: koh-mahn pahs tohn dew pah-leh oh kewb
        english: How do we get from the main building to the Cube?
        responses:
          - target: Par la passerelle, à l’étage.
            pronunciation: pahr lah pahs-rehl, ah lay-tahzh
            meaning: By the bridge upstairs.
          - target: Je vous montre sur le plan du musée.
            pronunciation: zhuh voo mohntr sewr luh plahn dew mew-zay
            meaning: I’ll show you on the museum map.
      ingres:
        target: Je cherche Madame de Senonnes, d’Ingres.
        pronunciation: zhuh shehrsh mah-dahm duh suh-non, dangr
        english: I’m looking for Ingres’s Madame de Senonnes.
        responses:
          - target: En haut, en robe rouge.
            pronunciation: ahn oh, ahn rob roozh
            meaning: Upstairs, in a red dress.
          - target: Dans les salles du dix-neuvième.
            pronunciation: dahn lay sahl dew deez-nuh-vyehm
            meaning: In the nineteenth-century rooms.
  jules-verne:
    name: Musée Jules Verne
    englishName: Jules Verne Museum
    scenario: museum
    position: [47.2017, -1.5773]
    matchRadiusM: 50
    note: >-
      This small museum looks down on the Loire, where the young Verne watched the ships. It stands on a steep hillside, so ask about the
      stairs if you need to.
    phrases:
      nemo:
        target: Où est la statue du capitaine Nemo ?
        pronunciation: oo eh lah stah-tew dew kah-pee-tehn nay-moh
        english: Where’s the statue of Captain Nemo?
        responses:
          - target: Un peu plus haut, face à la Loire.
            pronunciation: an puh plew oh, fahs ah lah lwahr
            meaning: A little higher up, facing the Loire.
          - target: Dehors, avec le petit Jules sur un banc.
            pronunciation: duh-or, ah-vehk luh puh-tee zhewl sewr an bahn
            meaning: Outside, with young Jules on a bench.
      nautilus:
        target: Il y a une maquette du Nautilus ?
        pronunciation: eel yah ewn mah-keht dew noh-tee-lews
        english: Is there a model of the Nautilus?
        responses:
          - target: Oui, avec les machines.
            pronunciation: wee, ah-vehk lay mah-sheen
            meaning: Yes, with the machines.
          - target: Descendez, c’est plus bas.
            pronunciation: day-sahn-day, seh plew bah
            meaning: Go down, it’s on a lower floor.
      lived:
        isSmallTalk: true
        target: Jules Verne a habité cette maison ?
        pronunciation: zhewl vehrn ah ah-bee-tay seht meh-zohn
        english: Did Jules Verne live in this house?
        responses:
          - target: Non, sa famille en avait une tout près.
            pronunciation: nohn, sah fah-meey ahn nah-veh tewn too preh
            meaning: No, his family had one close by.
          - target: Non, il est né sur l’île Feydeau.
            pronunciation: nohn, eel eh nay sewr leel feh-doh
            meaning: No, he was born on the Île Feydeau.
      manuscripts:
        isSmallTalk: true
        target: Ses manuscrits sont conservés à Nantes ?
        pronunciation: say mah-new-skree sohn kohn-sehr-vay ah nahnt
        english: Are his manuscripts kept in Nantes?
        responses:
          - target: Oui, presque tous.
            pronunciation: wee, prehsk toos
            meaning: Yes, nearly all of them.
          - target: Oui, ici on montre des copies.
            pronunciation: wee, ee-see ohn mohntr day koh-pee
            meaning: Yes, here we show copies.
  jardin-des-plantes:
    name: Jardin des Plantes
    englishName: Nantes Botanical Garden
    kind: Garden
    scenario: outdoor_sight
    position: [47.2193, -1.5426]
    matchRadiusM: 220
    note: >-
      The botanical garden is directly opposite the station. Ask a gardener for “les camélias”, its pride, or “le banc géant” for the giant
      bench. Sit only on the lawns signed for it, and do not feed the goats your picnic.
    phrases:
      palm-house:
        target: La serre aux palmiers se visite librement ?
        pronunciation: lah sehr oh pahl-myay suh vee-zeet lee-bruh-mahn
        english: Can we just walk into the palm house?
        responses:
          - target: Regardez les horaires sur la porte.
            pronunciation: ruh-gahr-day lay zoh-rehr sewr lah port
            meaning: Check the times on the door.
          - target: Aujourd’hui, avec un jardinier seulement.
            pronunciation: oh-zhoor-dwee, ah-vehk an zhahr-dee-nyay suhl-mahn
            meaning: Today, only with a gardener.
      camellias:
        target: Les camélias sont encore en fleur ?
        pronunciation: lay kah-may-lyah sohn tahn-kor ahn fluhr
        english: Are the camellias still in flower?
        responses:
          - target: Oui, jusqu’en avril.
            pronunciation: wee, zhews-kahn nah-vreel
            meaning: Yes, until April.
          - target: Non, mais regardez les magnolias.
            pronunciation: nohn, meh ruh-gahr-day lay mah-nyoh-lyah
            meaning: No, but look at the magnolias.
      bench:
        target: Où est le banc géant ?
        pronunciation: oo eh luh bahn zhay-ahn
        english: Where’s the giant bench?
        responses:
          - target: Dans l’allée, on passe dessous.
            pronunciation: dahn lah-lay, ohn pahs duh-soo
            meaning: On the path. You walk under it.
          - target: Suivez la ligne verte.
            pronunciation: swee-vay lah leeny vehrt
            meaning: Follow the green line.
      goats:
        target: Les enfants peuvent caresser les chèvres ?
        pronunciation: lay zahn-fahn puhv kah-reh-say lay shehvr
        english: Can the children stroke the goats?
        responses:
          - target: Oui, mais sans les nourrir.
            pronunciation: wee, meh sahn lay noo-reer
            meaning: Yes, but don’t feed them.
          - target: Si elles viennent à la barrière.
            pronunciation: see ehl vyehn ah lah bah-ryehr
            meaning: If they come to the fence.
  la-cigale:
    name: La Cigale
    scenario: restaurant
    position: [47.213, -1.5619]
    matchRadiusM: 35
    note: >-
      This brasserie of 1895 is covered in Art Nouveau tiles. Come for breakfast or tea if you only want to see the rooms. Wait at the door
      to be seated, say “juste pour un thé” if you are not dining, and keep other diners out of your pictures.
    phrases:
      beurre-blanc:
        target: Quel poisson servez-vous au beurre blanc ?
        pronunciation: kehl pwah-sohn sehr-vay voo oh buhr blahn
        english: Which fish do you serve with beurre blanc?
        responses:
          - target: Du sandre, aujourd’hui.
            pronunciation: dew sahndr, oh-zhoor-dwee
            meaning: Pike-perch today.
          - target: Celui du marché. La sauce est née près d’ici.
            pronunciation: suh-lwee dew mahr-shay, lah sohs eh nay preh dee-see
            meaning: The market fish. The sauce was invented near here.
      cake:
        target: Une part de gâteau nantais, pour le goûter.
        pronunciation: ewn pahr duh gah-toh nahn-teh, poor luh goo-tay
        english: A slice of Nantes cake, for tea.
        responses:
          - target: Il y a du rhum et des amandes.
            pronunciation: eel yah dew rom ay day zah-mahnd
            meaning: It has rum and almonds in it.
          - target: Avec un thé ou un chocolat ?
            pronunciation: ah-vehk an tay oo an shoh-koh-lah
            meaning: With tea or hot chocolate?
      lola:
        isSmallTalk: true
        target: Jacques Demy a tourné Lola dans cette salle ?
        pronunciation: zhahk duh-mee ah toor-nay loh-lah dahn seht sahl
        english: Did Jacques Demy film Lola in this room?
        responses:
          - target: Oui, c’était le cabaret du film.
            pronunciation: wee, say-teh luh kah-bah-reh dew feelm
            meaning: Yes, it was the cabaret in the film.
          - target: Oui, et au passage Pommeraye.
            pronunciation: wee, ay oh pah-sahzh pom-reh
            meaning: Yes, and in the Passage Pommeraye.
      cicada:
        isSmallTalk: true
        target: Où est la cigale, dans le décor ?
        pronunciation: oo eh lah see-gahl, dahn luh day-kor
        english: Where’s the cicada in the decoration?
        responses:
          - target: Partout, en tutu !
            pronunciation: pahr-too, ahn tew-tew
            meaning: Everywhere, in a tutu!
          - target: Sur les carreaux, derrière vous.
            pronunciation: sewr lay kah-roh, deh-ryehr voo
            meaning: On the tiles behind you.
  talensac:
    name: Marché de Talensac
    scenario: market
    position: [47.221, -1.558]
    matchRadiusM: 90
    note: >-
      The city’s main market has been here since 1937. Ask the fishmonger “Vous pouvez me le préparer ?” to have your fish gutted, and the
      cheesemonger for “du Curé nantais”. You queue and pay at each stall.
    phrases:
      langoustines:
        target: Une livre de langoustines vivantes.
        pronunciation: ewn leevr duh lahn-goos-teen vee-vahnt
        english: Half a kilo of live langoustines.
        responses:
          - target: Elles arrivent du Croisic.
            pronunciation: ehl zah-reev dew krwah-zeek
            meaning: They’ve just come from Le Croisic.
          - target: Je peux vous les donner cuites.
            pronunciation: zhuh puh voo lay doh-nay kweet
            meaning: I can give you them cooked.
      cure:
        target: C’est quel fromage, le curé nantais ?
        pronunciation: seh kehl froh-mahzh, luh kew-ray nahn-teh
        english: What kind of cheese is Curé Nantais?
        responses:
          - target: Un fromage de vache, assez corsé.
            pronunciation: an froh-mahzh duh vahsh, ah-say kor-say
            meaning: A cow’s milk cheese, quite strong.
          - target: Une croûte lavée, parfait avec un muscadet.
            pronunciation: ewn kroot lah-vay, pahr-feh ah-vehk an mews-kah-deh
            meaning: A washed rind, perfect with Muscadet.
      mache:
        target: Deux poignées de mâche nantaise.
        pronunciation: duh pwah-nyay duh mahsh nahn-tehz
        english: Two handfuls of Nantes lamb’s lettuce.
        responses:
          - target: Lavez-la bien, il y a du sable.
            pronunciation: lah-vay lah byan, eel yah dew sahbl
            meaning: Wash it well, it’s sandy.
          - target: Et des radis avec ?
            pronunciation: ay day rah-dee ah-vehk
            meaning: And some radishes?
      salt:
        target: Vous avez de la fleur de sel de Guérande ?
        pronunciation: voo zah-vay duh lah fluhr duh sehl duh gay-rahnd
        english: Do you have Guérande fleur de sel?
        responses:
          - target: Oui, en petit sachet.
            pronunciation: wee, ahn puh-tee sah-sheh
            meaning: Yes, in small bags.
          - target: Il ne me reste que du gros sel.
            pronunciation: eel nuh muh rehst kuh dew groh sehl
            meaning: I only have coarse salt left.
  gautier-debotte:
    name: Gautier-Debotté
    kind: Chocolate Shop
    scenario: bakery
    position: [47.2133, -1.5593]
    matchRadiusM: 35
    note: >-
      This chocolate shop on Rue de la Fosse keeps its nineteenth-century woodwork and chandelier. Wait for an assistant to serve you, and
      ask for “des mascarons”, the house chocolates, or “des berlingots”, the city’s boiled sweets. Check before photographing the room.
    phrases:
      mascarons:
        target: C’est quoi, les mascarons nantais ?
        pronunciation: seh kwah, lay mahs-kah-rohn nahn-teh
        english: What are mascarons nantais?
        responses:
          - target: Des chocolats au praliné croustillant.
            pronunciation: day shoh-koh-lah oh prah-lee-nay kroos-tee-yahn
            meaning: Chocolates with a crunchy praline.
          - target: Des chocolats ornés d’un visage, comme nos façades.
            pronunciation: day shoh-koh-lah or-nay dan vee-zahzh, kom noh fah-sahd
            meaning: Chocolates decorated with a face, like our buildings.
      berlingots:
        target: Une boîte de berlingots nantais.
        pronunciation: ewn bwaht duh behr-lan-goh nahn-teh
        english: A tin of Nantes boiled sweets.
        responses:
          - target: Tous parfums mélangés ?
            pronunciation: too pahr-fan may-lahn-zhay
            meaning: All flavours mixed?
          - target: Gardez-les au sec, sinon ils collent.
            pronunciation: gahr-day lay oh sehk, see-nohn eel kol
            meaning: Keep them dry or they’ll stick.
      muscadet:
        target: Il y a vraiment du muscadet dans ceux-là ?
        pronunciation: eel yah vreh-mahn dew mews-kah-deh dahn suh lah
        english: Is there really Muscadet in those?
        responses:
          - target: Oui, avec un raisin macéré.
            pronunciation: wee, ah-vehk an reh-zan mah-say-ray
            meaning: Yes, with a soaked grape.
          - target: Oui, ce n’est pas pour les enfants.
            pronunciation: wee, suh neh pah poor lay zahn-fahn
            meaning: Yes, they’re not for children.
      passage:
        target: Le passage Pommeraye est dans cette rue ?
        pronunciation: luh pah-sahzh pom-reh eh dahn seht rew
        english: Is the Passage Pommeraye in this street?
        responses:
          - target: Oui, à quelques mètres.
            pronunciation: wee, ah kehl-kuh mehtr
            meaning: Yes, a few metres away.
          - target: Oui, vous entrerez par le bas.
            pronunciation: wee, voo zahn-truh-ray pahr luh bah
            meaning: Yes, you’ll go in at the bottom.
  lieu-unique:
    name: Le Lieu Unique
    scenario: bar
    position: [47.2153, -1.5456]
    matchRadiusM: 60
    note: >-
      The old LU biscuit factory is now an arts centre with a big canal-side bar. Say “Bonjour”, order and pay at the counter, and bring
      your glasses back if you sit outside.
    phrases:
      canal:
        target: Deux muscadets, on se met au bord du canal.
        pronunciation: duh mews-kah-deh, ohn suh meh oh bor dew kah-nahl
        english: Two Muscadets, we’ll sit by the canal.
        responses:
          - target: Rapportez les verres, merci.
            pronunciation: rah-por-tay lay vehr, mehr-see
            meaning: Bring the glasses back, please.
          - target: Prenez les transats libres.
            pronunciation: pruh-nay lay trahn-zaht leebr
            meaning: Take any free deckchairs.
      tower:
        target: La tour de la biscuiterie se visite ?
        pronunciation: lah toor duh lah bees-kwee-tree suh vee-zeet
        english: Can you go up the biscuit factory tower?
        responses:
          - target: Demandez à la billetterie.
            pronunciation: duh-mahn-day ah lah bee-yeh-tree
            meaning: Ask at the box office.
          - target: Pas en ce moment, je crois.
            pronunciation: pah ahn suh moh-mahn, zhuh krwah
            meaning: Not at the moment, I think.
      show:
        target: On peut suivre le spectacle de ce soir sans parler français ?
        pronunciation: ohn puh sweevr luh spehk-tahkl duh suh swahr sahn pahr-lay frahn-seh
        english: Can you follow tonight’s show without speaking French?
        responses:
          - target: Oui, c’est de la danse.
            pronunciation: wee, seh duh lah dahns
            meaning: Yes, it’s dance.
          - target: Difficilement, il y a beaucoup de texte.
            pronunciation: dee-fee-seel-mahn, eel yah boh-koo duh tehkst
            meaning: Hardly, there’s a lot of dialogue.
      biscuits:
        isSmallTalk: true
        target: C’est ici qu’on fabriquait le petit-beurre ?
        pronunciation: seh tee-see kohn fah-bree-keh luh puh-tee buhr
        english: Is this where the Petit Beurre biscuit was made?
        responses:
          - target: Oui, c’était l’usine.
            pronunciation: wee, say-teh lew-zeen
            meaning: Yes, this was the factory.
          - target: Oui, tout le quartier sentait le biscuit.
            pronunciation: wee, too luh kahr-tyay sahn-teh luh bees-kwee
            meaning: Yes, the whole area smelt of biscuits.
  gare:
    name: Gare de Nantes
    englishName: Nantes Station
    scenario: train_station
    position: [47.2172, -1.542]
    matchRadiusM: 150
    note: >-
      A raised concourse joins the north and south sides. Go north for the tram and the castle. Ask for “la sortie nord”, and agree on a
      side if someone is meeting you, since both have taxis and cafés.
    phrases:
      north:
        target: Le château, c’est sortie nord ou sud ?
        pronunciation: luh shah-toh, seh sor-tee nor oo sewd
        english: Is the castle by the north or south exit?
        responses:
          - target: Nord, puis à gauche.
            pronunciation: nor, pwee ah gohsh
            meaning: North, then left.
          - target: Nord, suivez les rails du tram.
            pronunciation: nor, swee-vay lay rahy dew trahm
            meaning: North, follow the tram lines.
      baule:
        target: Quel train va à la plage de La Baule ?
        pronunciation: kehl tran vah ah lah plahzh duh lah bohl
        english: Which train goes to La Baule beach?
        responses:
          - target: Celui du Croisic.
            pronunciation: suh-lwee dew krwah-zeek
            meaning: The one for Le Croisic.
          - target: Le prochain, en une heure environ.
            pronunciation: luh proh-shan, ahn newn uhr ahn-vee-rohn
            meaning: The next one. It takes about an hour.
      clisson:
        target: Je voudrais passer la journée à Clisson.
        pronunciation: zhuh voo-dreh pah-say lah zhoor-nay ah klee-sohn
        english: I’d like to spend the day in Clisson.
        responses:
          - target: Prenez le tram-train.
            pronunciation: pruh-nay luh trahm tran
            meaning: Take the tram-train.
          - target: C’est à une demi-heure, dans le vignoble.
            pronunciation: seh tah ewn duh-mee uhr, dahn luh vee-nyobl
            meaning: It’s half an hour away, in the vineyards.
      loire:
        target: Le train de la Loire prend les vélos ?
        pronunciation: luh tran duh lah lwahr prahn lay vay-loh
        english: Does the Loire valley train take bikes?
        responses:
          - target: Oui, mais l’été, il faut réserver.
            pronunciation: wee, meh lay-tay, eel foh ray-zehr-vay
            meaning: Yes, but in summer you have to book.
          - target: Oui, il y a une voiture exprès.
            pronunciation: wee, eel yah ewn vwah-tewr ehks-preh
            meaning: Yes, there’s a special coach.
  atlantique:
    name: Aéroport Nantes Atlantique
    englishName: Nantes Airport
    scenario: airport
    position: [47.1575, -1.601]
    matchRadiusM: 1000
    note: >-
      The single terminal is south-west of the city. Ask for “la navette aéroport” to reach the station and the centre. It has its own fare,
      so buy the airport ticket rather than an ordinary tram one.
    phrases:
      shuttle:
        target: La navette s’arrête à la gare sud ?
        pronunciation: lah nah-veht sah-reht ah lah gahr sewd
        english: Does the shuttle stop at the south side of the station?
        responses:
          - target: Oui, en vingt minutes environ.
            pronunciation: wee, ahn van mee-newt ahn-vee-rohn
            meaning: Yes, in about twenty minutes.
          - target: Oui, il faut le ticket aéroport.
            pronunciation: wee, eel foh luh tee-keh ah-ay-roh-por
            meaning: Yes, you need the airport ticket.
      tram:
        target: Il y a un bus jusqu’au tram, à Neustrie ?
        pronunciation: eel yah an bews zhews-koh trahm, ah nuhs-tree
        english: Is there a bus to the tram at Neustrie?
        responses:
          - target: Oui, c’est moins cher.
            pronunciation: wee, seh mwan shehr
            meaning: Yes, it’s cheaper.
          - target: Oui, mais c’est plus long.
            pronunciation: wee, meh seh plew lohn
            meaning: Yes, but it takes longer.
      puy-du-fou:
        target: Comment aller au Puy du Fou d’ici ?
        pronunciation: koh-mahn ah-lay oh pwee dew foo dee-see
        english: How do I get to Puy du Fou from here?
        responses:
          - target: En voiture, c’est à une heure.
            pronunciation: ahn vwah-tewr, seh tah ewn uhr
            meaning: By car it’s an hour.
          - target: Il faut réserver un transfert.
            pronunciation: eel foh ray-zehr-vay an trahns-fehr
            meaning: You need to book a transfer.
      caramel:
        target: Le caramel au beurre salé compte comme un liquide ?
        pronunciation: luh kah-rah-mehl oh buhr sah-lay kohnt kom an lee-keed
        english: Does salted caramel count as a liquid?
        responses:
          - target: En pot, oui.
            pronunciation: ahn poh, wee
            meaning: In a jar, yes.
          - target: Pas les bonbons.
            pronunciation: pah lay bohn-bohn
            meaning: The sweets don’t.
