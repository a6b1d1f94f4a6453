name: Toulouse
countryCode: FR
position: [43.6045, 1.444]
radiusKm: 12
venues:
  capitole:
    name: Capitole de Toulouse
    englishName: Toulouse City Hall
    kind: Town Hall
    scenario: museum
    position: [43.6045, 1.4442]
    matchRadiusM: 70
    note: >-
      The Capitole is both town hall and opera house. Its painted state rooms are open unless a wedding or reception is under way. Ask the
      guard “La salle des Illustres est ouverte ?”, have your bag ready for checking, and make way for wedding parties on the staircase.
    phrases:
      illustres:
        target: La salle des Illustres est ouverte au public ?
        pronunciation: lah sahl day zee-lewstr eh too-vehrt oh pew-bleek
        english: Is the Salle des Illustres open to the public?
        responses:
          - target: Oui, par le grand escalier.
            pronunciation: wee, pahr luh grahn tehs-kah-lyay
            meaning: Yes, up the main staircase.
          - target: Pas aujourd’hui, il y a des mariages.
            pronunciation: pah oh-zhoor-dwee, eel yah day mah-ryahzh
            meaning: Not today, there are weddings.
      martin:
        target: Où sont les toiles d’Henri Martin ?
        pronunciation: oo sohn lay twahl dahn-ree mahr-tan
        english: Where are the Henri Martin paintings?
        responses:
          - target: Dans la salle juste avant.
            pronunciation: dahn lah sahl zhewst ah-vahn
            meaning: In the room just before.
          - target: En haut. Cherchez Jaurès, en manteau clair.
            pronunciation: ahn oh, shehr-shay zhoh-rehs, ahn mahn-toh klehr
            meaning: Upstairs. Look for Jaurès, in a pale coat.
      keep:
        target: L’office de tourisme est dans le donjon ?
        pronunciation: loh-fees duh too-reesm eh dahn luh dohn-zhohn
        english: Is the tourist office in the keep?
        responses:
          - target: Oui, derrière, dans le square.
            pronunciation: wee, deh-ryehr, dahn luh skwahr
            meaning: Yes, behind, in the gardens.
          - target: Oui, traversez la cour.
            pronunciation: wee, trah-vehr-say lah koor
            meaning: Yes, go through the courtyard.
      cross:
        isSmallTalk: true
        target: Que représente la croix au sol, sur la place ?
        pronunciation: kuh ruh-pray-zahnt lah krwah oh sol, sewr lah plahs
        english: What is the cross set into the square?
        responses:
          - target: C’est la croix occitane.
            pronunciation: seh lah krwah ok-see-tahnn
            meaning: It’s the Occitan cross.
          - target: Le symbole du pays, avec le zodiaque.
            pronunciation: luh san-bol dew pay-ee, ah-vehk luh zoh-dyahk
            meaning: The region’s symbol, with the zodiac.
      columns:
        isSmallTalk: true
        target: Pourquoi huit colonnes roses ?
        pronunciation: poor-kwah wee koh-lon rohz
        english: Why eight pink columns?
        responses:
          - target: Une par capitoul, nos anciens élus.
            pronunciation: ewn pahr kah-pee-tool, noh zahn-syan zay-lew
            meaning: One for each capitoul, our former councillors.
          - target: La ville avait huit quartiers.
            pronunciation: lah veel ah-veh wee kahr-tyay
            meaning: The city had eight districts.
  saint-sernin:
    name: Basilique Saint-Sernin
    englishName: Basilica of Saint-Sernin
    kind: Basilica
    scenario: place_of_worship
    position: [43.6084, 1.4419]
    matchRadiusM: 80
    note: >-
      This huge Romanesque church was built for pilgrims bound for Santiago, who still call in. The crypts have shorter hours than the nave.
      Ask about “les cryptes” first, or say “Je suis pèlerin” to have a pilgrim’s passport stamped. Stay out of the choir during Mass.
    phrases:
      relics:
        target: On peut descendre voir les reliques ?
        pronunciation: ohn puh day-sahndr vwahr lay ruh-leek
        english: Can we go down to see the relics?
        responses:
          - target: Oui, par le déambulatoire.
            pronunciation: wee, pahr luh day-ahn-bew-lah-twahr
            meaning: Yes, by the ambulatory.
          - target: Les cryptes rouvrent à quatorze heures.
            pronunciation: lay kreept roovr ah kah-torz uhr
            meaning: The crypts reopen at two.
      stamp:
        target: Où faire tamponner mon carnet de pèlerin ?
        pronunciation: oo fehr tahn-poh-nay mohn kahr-neh duh pehl-ran
        english: Where can I get my pilgrim’s passport stamped?
        responses:
          - target: À l’accueil des pèlerins.
            pronunciation: ah lah-kuhy day pehl-ran
            meaning: At the pilgrims’ desk.
          - target: Donnez, je vous le fais. Bon chemin !
            pronunciation: doh-nay, zhuh voo luh feh, bohn shuh-man
            meaning: Give it here, I’ll do it. Have a good journey!
      organ:
        target: Quand peut-on entendre le grand orgue ?
        pronunciation: kahn puh tohn ahn-tahndr luh grahn torg
        english: When can we hear the great organ?
        responses:
          - target: Le dimanche, à la messe.
            pronunciation: luh dee-mahnsh, ah lah mehs
            meaning: On Sundays, at Mass.
          - target: Il y a un festival en octobre.
            pronunciation: eel yah an fehs-tee-vahl ahn nok-tobr
            meaning: There’s a festival in October.
      bull:
        isSmallTalk: true
        target: Pourquoi voit-on un taureau partout ?
        pronunciation: poor-kwah vwah tohn an toh-roh pahr-too
        english: Why is there a bull everywhere?
        responses:
          - target: Le saint a été traîné par un taureau.
            pronunciation: luh san ah ay-tay treh-nay pahr an toh-roh
            meaning: The saint was dragged by a bull.
          - target: C’est son martyre, d’où la rue du Taur.
            pronunciation: seh sohn mahr-teer, doo lah rew dew tor
            meaning: It’s his martyrdom, hence Rue du Taur.
  jacobins:
    name: Couvent des Jacobins
    englishName: Jacobins Convent
    kind: Convent
    scenario: place_of_worship
    position: [43.6036, 1.4401]
    matchRadiusM: 70
    note: >-
      The brick church of the first Dominicans has a vault shaped like a palm tree. The church is open to all, and the cloister needs a
      ticket. Ask for “le palmier”, take your turn at the mirror beneath it, and keep quiet by the altar, where Thomas Aquinas lies.
    phrases:
      cloister:
        target: Deux billets pour le cloître et le réfectoire.
        pronunciation: duh bee-yeh poor luh klwahtr ay luh ray-fehk-twahr
        english: Two tickets for the cloister and refectory.
        responses:
          - target: Voilà, c’est la petite porte.
            pronunciation: vwah-lah, seh lah puh-teet port
            meaning: There you are, it’s the small door.
          - target: Le réfectoire est fermé aujourd’hui.
            pronunciation: luh ray-fehk-twahr eh fehr-may oh-zhoor-dwee
            meaning: The refectory is closed today.
      palm:
        target: Où est le fameux palmier ?
        pronunciation: oo eh luh fah-muh pahl-myay
        english: Where’s the famous palm tree?
        responses:
          - target: C’est le dernier pilier, levez les yeux.
            pronunciation: seh luh dehr-nyay pee-lyay, luh-vay lay zyuh
            meaning: It’s the last pillar. Look up.
          - target: Au fond, au-dessus du chœur.
            pronunciation: oh fohn, oh duh-sew dew kuhr
            meaning: At the far end, over the choir.
      piano:
        target: Le festival de piano a lieu dans le cloître ?
        pronunciation: luh fehs-tee-vahl duh pyah-noh ah lyuh dahn luh klwahtr
        english: Is the piano festival held in the cloister?
        responses:
          - target: Oui, en septembre.
            pronunciation: wee, ahn sehp-tahnbr
            meaning: Yes, in September.
          - target: Oui, le piano est dans la salle capitulaire.
            pronunciation: wee, luh pyah-noh eh dahn lah sahl kah-pee-tew-lehr
            meaning: Yes, the piano goes in the chapter house.
      aquinas:
        isSmallTalk: true
        target: Saint Thomas d’Aquin est enterré ici ?
        pronunciation: san toh-mah dah-kan eh tahn-teh-ray ee-see
        english: Is Saint Thomas Aquinas buried here?
        responses:
          - target: Ses reliques sont sous l’autel.
            pronunciation: say ruh-leek sohn soo loh-tehl
            meaning: His relics are under the altar.
          - target: Oui, dans la châsse dorée.
            pronunciation: wee, dahn lah shahs doh-ray
            meaning: Yes, in the gilded casket.
  cite-de-l-espace:
    name: Cité de l’espace
    scenario: attraction
    position: [43.5866, 1.4932]
    matchRadiusM: 250
    note: >-
      Europe’s space capital shows off full-size rockets and spacecraft in a park. Shows run at fixed times, so plan the day when you arrive.
    phrases:
      planetarium:
        target: Le planétarium a des casques en anglais ?
        pronunciation: luh plah-nay-tah-ryom ah day kahsk ahn nahn-gleh
        english: Does the planetarium have English headsets?
        responses:
          - target: Oui, demandez à l’entrée de la salle.
            pronunciation: wee, duh-mahn-day ah lahn-tray duh lah sahl
            meaning: Yes, ask at the door.
          - target: Pas pour la séance des petits.
            pronunciation: pah poor lah say-ahns day puh-tee
            meaning: Not for the young children’s show.
      mir:
        target: On peut entrer dans la station Mir ?
        pronunciation: ohn puh ahn-tray dahn lah stah-syohn meer
        english: Can we go inside the Mir station?
        responses:
          - target: Oui, elle est dans les jardins.
            pronunciation: wee, ehl eh dahn lay zhahr-dan
            meaning: Yes, it’s in the grounds.
          - target: Oui, sans les poussettes.
            pronunciation: wee, sahn lay poo-seht
            meaning: Yes, but no pushchairs.
      moon:
        target: Où est le morceau de Lune ?
        pronunciation: oo eh luh mor-soh duh lewn
        english: Where’s the piece of the Moon?
        responses:
          - target: Dans l’exposition permanente.
            pronunciation: dahn lehks-poh-zee-syohn pehr-mah-nahnt
            meaning: In the permanent exhibition.
          - target: À l’intérieur, il vient d’une mission Apollo.
            pronunciation: ah lan-tay-ryuhr, eel vyan dewn mee-syohn ah-poh-loh
            meaning: Indoors. It’s from an Apollo mission.
      ariane:
        isSmallTalk: true
        target: La fusée Ariane est à taille réelle ?
        pronunciation: lah few-zay ah-ryahnn eh tah tahy ray-ehl
        english: Is the Ariane rocket full size?
        responses:
          - target: Oui, cinquante-trois mètres.
            pronunciation: wee, san-kahnt-trwah mehtr
            meaning: Yes, fifty-three metres.
          - target: Oui, mais c’est une réplique.
            pronunciation: wee, meh seh tewn ray-pleek
            meaning: Yes, but it’s a replica.
  aeroscopia:
    name: Aeroscopia
    scenario: museum
    position: [43.6604, 1.3603]
    matchRadiusM: 200
    note: >-
      The aviation museum stands next to the Airbus works at Blagnac. Factory tours are booked separately, in advance and with
      identification.
    phrases:
      factory:
        target: Il reste des places pour l’usine Airbus ?
        pronunciation: eel rehst day plahs poor lew-zeen ehr-bews
        english: Are there places left for the Airbus factory?
        responses:
          - target: Il fallait réserver plusieurs jours avant.
            pronunciation: eel fah-leh ray-zehr-vay plew-zyuhr zhoor ah-vahn
            meaning: You had to book several days ahead.
          - target: Vous êtes de quelle nationalité ?
            pronunciation: voo zeht duh kehl nah-syoh-nah-lee-tay
            meaning: What nationality are you?
      concorde:
        target: On monte à bord du Concorde ?
        pronunciation: ohn mohnt ah bor dew kohn-kord
        english: Do we get to board Concorde?
        responses:
          - target: Oui, celui du hall.
            pronunciation: wee, suh-lwee dew ohl
            meaning: Yes, the one in the hall.
          - target: Oui, par la passerelle.
            pronunciation: wee, pahr lah pahs-rehl
            meaning: Yes, from the walkway.
      double-deck:
        target: L’avion à deux étages se visite ?
        pronunciation: lah-vyohn ah duh zay-tahzh suh vee-zeet
        english: Can you go inside the double-decker plane?
        responses:
          - target: Oui, il est sur le tarmac.
            pronunciation: wee, eel eh sewr luh tahr-mahk
            meaning: Yes, it’s out on the tarmac.
          - target: Oui, les deux ponts.
            pronunciation: wee, lay duh pohn
            meaning: Yes, both decks.
      guppy:
        isSmallTalk: true
        target: Que transportait ce gros avion au nez ouvert ?
        pronunciation: kuh trahn-spor-teh suh groh zah-vyohn oh nay oo-vehr
        english: What did that fat plane with the open nose carry?
        responses:
          - target: Des morceaux d’autres avions.
            pronunciation: day mor-soh dohtr zah-vyohn
            meaning: Parts of other planes.
          - target: Des ailes et des fuselages.
            pronunciation: day zehl ay day fewz-lahzh
            meaning: Wings and fuselages.
  halle-de-la-machine:
    name: Halle de La Machine
    scenario: attraction
    position: [43.5735, 1.478]
    matchRadiusM: 130
    note: >-
      Giant street-theatre machines live beside the old airmail runway. The machinists tell tall tales, so do not believe everything. Ask
      one “Ça marche comment ?” to see a machine run, and touch no lever yourself. Riding the Minotaur needs its own ticket.
    phrases:
      minotaur:
        target: On peut voyager sur le dos du Minotaure ?
        pronunciation: ohn puh vwah-yah-zhay sewr luh doh dew mee-noh-tor
        english: Can we ride on the Minotaur’s back?
        responses:
          - target: Oui, avec un billet à part.
            pronunciation: wee, ah-vehk an bee-yeh ah pahr
            meaning: Yes, with a separate ticket.
          - target: Non, il est parti en spectacle.
            pronunciation: nohn, eel eh pahr-tee ahn spehk-tahkl
            meaning: No, he’s away performing.
      wakes:
        answerInput: time
        target: À quelle heure se réveille-t-il, le géant ?
        pronunciation: ah kehl uhr suh ray-vehy teel, luh zhay-ahn
        english: What time does the giant wake up?
        responses:
          - target: Il sort dans vingt minutes.
            pronunciation: eel sor dahn van mee-newt
            meaning: He goes out in twenty minutes.
          - target: Il dort s’il y a trop de vent.
            pronunciation: eel dor seel yah troh duh vahn
            meaning: He sleeps if it’s too windy.
      machinist:
        target: Un machiniste peut faire marcher celle-ci ?
        pronunciation: an mah-shee-neest puh fehr mahr-shay sehl see
        english: Could a machinist start this one up?
        responses:
          - target: J’arrive, il me faut un volontaire.
            pronunciation: zhah-reev, eel muh foh an voh-lohn-tehr
            meaning: Coming. I need a volunteer.
          - target: Après la machine à feu.
            pronunciation: ah-preh lah mah-sheen ah fuh
            meaning: After the fire machine.
      runway:
        isSmallTalk: true
        target: C’est la piste de Saint-Exupéry ?
        pronunciation: seh lah peest duh san tehg-zew-pay-ree
        english: Is this Saint-Exupéry’s runway?
        responses:
          - target: Oui, celle de l’Aéropostale.
            pronunciation: wee, sehl duh lah-ay-roh-pos-tahl
            meaning: Yes, the airmail one.
          - target: Oui, le musée de l’Aéropostale est tout près.
            pronunciation: wee, luh mew-zay duh lah-ay-roh-pos-tahl eh too preh
            meaning: Yes, the airmail museum is close by.
  bemberg:
    name: Fondation Bemberg
    scenario: museum
    position: [43.6003, 1.442]
    matchRadiusM: 45
    note: >-
      A private art collection fills the Hôtel d’Assézat, a Renaissance mansion built on the woad trade. Old masters and modern paintings
      hang separately, so ask for the painter by name.
    phrases:
      courtyard:
        target: Je peux juste voir la cour d’Assézat ?
        pronunciation: zhuh puh zhewst vwahr lah koor dah-say-zah
        english: May I just see the Assézat courtyard?
        responses:
          - target: Oui, elle est en accès libre.
            pronunciation: wee, ehl eh tahn nahk-seh leebr
            meaning: Yes, it’s open to all.
          - target: Oui, tant que le portail est ouvert.
            pronunciation: wee, tahn kuh luh por-tahy eh too-vehr
            meaning: Yes, as long as the gate is open.
      bonnard:
        target: Où est la salle des Bonnard ?
        pronunciation: oo eh lah sahl day boh-nahr
        english: Where’s the Bonnard room?
        responses:
          - target: Au deuxième, avec les modernes.
            pronunciation: oh duh-zyehm, ah-vehk lay moh-dehrn
            meaning: Second floor, with the moderns.
          - target: Tout en haut, il y en a une trentaine.
            pronunciation: too tahn oh, eel yahn nah ewn trahn-tehn
            meaning: At the top. There are about thirty.
      cranach:
        target: Les Cranach sont au premier ?
        pronunciation: lay krah-nahk sohn toh pruh-myay
        english: Are the Cranachs on the first floor?
        responses:
          - target: Oui, avec la Renaissance.
            pronunciation: wee, ah-vehk lah ruh-neh-sahns
            meaning: Yes, with the Renaissance works.
          - target: Oui, avant les Vénitiens.
            pronunciation: wee, ah-vahn lay vay-nee-syan
            meaning: Yes, before the Venetians.
      woad:
        isSmallTalk: true
        target: C’est le commerce du pastel qui a financé ce palais ?
        pronunciation: seh luh koh-mehrs dew pahs-tehl kee ah fee-nahn-say suh pah-leh
        english: Did the woad trade pay for this mansion?
        responses:
          - target: Oui, on l’appelait l’or bleu.
            pronunciation: wee, ohn lah-pleh lor bluh
            meaning: Yes, it was called blue gold.
          - target: Oui, Assézat en était marchand.
            pronunciation: wee, ah-say-zah ahn nay-teh mahr-shahn
            meaning: Yes, Assézat traded in it.
  victor-hugo:
    name: Marché Victor Hugo
    scenario: market
    position: [43.6063, 1.4466]
    matchRadiusM: 70
    note: >-
      The city’s best food market is under a concrete car park. Lunch restaurants upstairs cook produce from the stalls. Go up early and ask
      for a table, or say “à manger sur place” at a stall and take your food to one of the market bars for a glass.
    phrases:
      upstairs:
        target: Comment monte-t-on aux restaurants du marché ?
        pronunciation: koh-mahn mohnt tohn oh rehs-toh-rahn dew mahr-shay
        english: How do we get up to the market restaurants?
        responses:
          - target: Par l’escalier, sur le côté.
            pronunciation: pahr lehs-kah-lyay, sewr luh koh-tay
            meaning: By the stairs at the side.
          - target: Par là, allez-y dès midi.
            pronunciation: pahr lah, ah-lay zee deh mee-dee
            meaning: That way. Go at noon sharp.
      sausage:
        target: Un demi-mètre de saucisse de Toulouse.
        pronunciation: an duh-mee mehtr duh soh-sees duh too-looz
        english: Half a metre of Toulouse sausage.
        responses:
          - target: Ne la piquez pas à la cuisson.
            pronunciation: nuh lah pee-kay pah ah lah kwee-sohn
            meaning: Don’t prick it when you cook it.
          - target: Il y en a pour trois personnes.
            pronunciation: eel yahn nah poor trwah pehr-son
            meaning: That’s enough for three.
      confit:
        target: Ce confit en bocal se garde hors du frigo ?
        pronunciation: suh kohn-fee ahn boh-kahl suh gahrd or dew free-goh
        english: Does this jar of confit keep out of the fridge?
        responses:
          - target: Oui, tant qu’il est fermé.
            pronunciation: wee, tahn keel eh fehr-may
            meaning: Yes, until it’s opened.
          - target: Oui, et gardez la graisse pour les patates.
            pronunciation: wee, ay gahr-day lah grehs poor lay pah-taht
            meaning: Yes, and save the fat for potatoes.
      poche:
        isSmallTalk: true
        target: Une poche, ça veut dire un sac ?
        pronunciation: ewn posh, sah vuh deer an sahk
        english: Does poche mean a bag?
        responses:
          - target: Eh oui, chez nous !
            pronunciation: ay wee, shay noo
            meaning: It does round here!
          - target: Oui, vous en voulez une ?
            pronunciation: wee, voo zahn voo-lay ewn
            meaning: Yes, do you want one?
  xavier:
    name: Xavier
    scenario: fromagerie
    position: [43.6062, 1.446]
    matchRadiusM: 30
    note: >-
      This cheesemonger beside the Victor Hugo market ripens its cheeses in its own cellars. Ask for the Pyrenean ones.
    phrases:
      pave:
        target: Je voudrais goûter votre pavé toulousain.
        pronunciation: zhuh voo-dreh goo-tay votr pah-vay too-loo-zan
        english: I’d like to try your pavé toulousain.
        responses:
          - target: Tenez, c’est une création maison.
            pronunciation: tuh-nay, seh tewn kray-ah-syohn meh-zohn
            meaning: Here, it’s our own creation.
          - target: C’est du vache, assez doux.
            pronunciation: seh dew vahsh, ah-say doo
            meaning: It’s cow’s milk, fairly mild.
      pyrenees:
        target: Vous avez un brebis d’estive des Pyrénées ?
        pronunciation: voo zah-vay an bruh-bee dehs-teev day pee-ray-nay
        english: Do you have a Pyrenean summer-pasture sheep’s cheese?
        responses:
          - target: Oui, de la vallée d’Ossau.
            pronunciation: wee, duh lah vah-lay doh-soh
            meaning: Yes, from the Ossau valley.
          - target: Ils arrivent à l’automne.
            pronunciation: eel zah-reev ah loh-ton
            meaning: They come in the autumn.
      bethmale:
        target: Le bethmale, c’est fort ?
        pronunciation: luh beht-mahl, seh for
        english: Is Bethmale strong?
        responses:
          - target: L’odeur est plus forte que le goût.
            pronunciation: loh-duhr eh plew fort kuh luh goo
            meaning: It smells stronger than it tastes.
          - target: Celui-ci, oui, il a six mois.
            pronunciation: suh-lwee see, wee, eel ah see mwah
            meaning: This one is, it’s six months old.
      fronton:
        target: Que servir avec un vin de Fronton ?
        pronunciation: kuh sehr-veer ah-vehk an van duh frohn-tohn
        english: What should I serve with a Fronton wine?
        responses:
          - target: Une tomme d’Ariège.
            pronunciation: ewn tom dah-ryehzh
            meaning: An Ariège tomme.
          - target: Un laguiole pas trop vieux.
            pronunciation: an lah-yol pah troh vyuh
            meaning: A Laguiole that’s not too old.
  emile:
    name: Restaurant Émile
    scenario: restaurant
    position: [43.6022, 1.4478]
    matchRadiusM: 35
    note: >-
      This narrow house on Place Saint-Georges has served cassoulet for decades. It is a very filling dish, best eaten at lunchtime. Book,
      asking for “la terrasse” in fine weather, and let the bubbling dish cool before you start.
    phrases:
      cassoulet:
        target: Le cassoulet est au confit de canard ?
        pronunciation: luh kah-soo-leh eh toh kohn-fee duh kah-nahr
        english: Is the cassoulet made with duck confit?
        responses:
          - target: Oui, avec saucisse et couennes.
            pronunciation: wee, ah-vehk soh-sees ay kwahnn
            meaning: Yes, with sausage and pork rind.
          - target: Oui, vous avez faim, j’espère.
            pronunciation: wee, voo zah-vay fan, zhehs-pehr
            meaning: Yes. I hope you’re hungry.
      summer:
        target: Vous le servez même en plein été, le cassoulet ?
        pronunciation: voo luh sehr-vay mehm ahn pleh nay-tay, luh kah-soo-leh
        english: Do you serve cassoulet even in high summer?
        responses:
          - target: Toute l’année !
            pronunciation: toot lah-nay
            meaning: All year round!
          - target: Oui, mais le poisson est plus léger.
            pronunciation: wee, meh luh pwah-sohn eh plew lay-zhay
            meaning: Yes, but the fish is lighter.
      madiran:
        target: Madiran ou cahors, avec les haricots ?
        pronunciation: mah-dee-rahn oo kah-or, ah-vehk lay ah-ree-koh
        english: Madiran or Cahors with the beans?
        responses:
          - target: Le madiran, il a du coffre.
            pronunciation: luh mah-dee-rahn, eel ah dew kofr
            meaning: The Madiran, it has the body.
          - target: Le cahors est plus souple.
            pronunciation: luh kah-or eh plew soopl
            meaning: The Cahors is softer.
      square:
        target: On peut dîner sur la place Saint-Georges ?
        pronunciation: ohn puh dee-nay sewr lah plahs san zhorzh
        english: Can we dine out on Place Saint-Georges?
        responses:
          - target: Oui, la terrasse est installée.
            pronunciation: wee, lah teh-rahs eh tan-stah-lay
            meaning: Yes, the terrace is set up.
          - target: Ce soir, c’est à l’étage.
            pronunciation: suh swahr, seh tah lay-tahzh
            meaning: Tonight it’s upstairs.
  pere-louis:
    name: Au Père Louis
    scenario: bar
    position: [43.6013, 1.4428]
    matchRadiusM: 30
    note: >-
      Wine barrels have served as tables in this little bar since 1889. The house drink is a bitter-sweet fortified wine. Ask at the counter
      for “un quinquina”, and expect to drink it standing, sharing a barrel with strangers.
    phrases:
      quinquina:
        target: Un quinquina maison, s’il vous plaît.
        pronunciation: an kan-kee-nah meh-zohn, seel voo pleh
        english: A house quinquina, please.
        responses:
          - target: À ras bord, comme toujours.
            pronunciation: ah rah bor, kom too-zhoor
            meaning: Filled to the brim, as always.
          - target: C’est doux, mais traître.
            pronunciation: seh doo, meh trehtr
            meaning: It’s sweet, but it creeps up on you.
      ham:
        target: Une assiette de porc noir de Bigorre.
        pronunciation: ewn ah-syeht duh por nwahr duh bee-gor
        english: A plate of Bigorre black pork.
        responses:
          - target: Jambon ou saucisson ?
            pronunciation: zhahn-bohn oo soh-see-sohn
            meaning: Ham or sausage?
          - target: Je regarde ce qu’il me reste.
            pronunciation: zhuh ruh-gahrd suh keel muh rehst
            meaning: I’ll see what I have left.
      bitter:
        isSmallTalk: true
        target: D’où vient ce petit goût amer ?
        pronunciation: doo vyan suh puh-tee goo ah-mehr
        english: Where does that slightly bitter taste come from?
        responses:
          - target: De l’écorce de quinquina.
            pronunciation: duh lay-kors duh kan-kee-nah
            meaning: Cinchona bark.
          - target: C’est la même plante que dans le tonic.
            pronunciation: seh lah mehm plahnt kuh dahn luh toh-neek
            meaning: It’s the same plant as in tonic water.
      murals:
        isSmallTalk: true
        target: Ce sont les ponts de Toulouse, sur les murs ?
        pronunciation: suh sohn lay pohn duh too-looz, sewr lay mewr
        english: Are those the bridges of Toulouse on the walls?
        responses:
          - target: Oui, avec la Garonne.
            pronunciation: wee, ah-vehk lah gah-ron
            meaning: Yes, with the Garonne.
          - target: Oui, un peu jaunis par le temps.
            pronunciation: wee, an puh zhoh-nee pahr luh tahn
            meaning: Yes, a little yellowed with age.
  matabiau:
    name: Gare de Toulouse-Matabiau
    scenario: train_station
    position: [43.6112, 1.4537]
    matchRadiusM: 180
    note: >-
      The station faces the Canal du Midi. Carcassonne, Albi and the Pyrenees are all within reach for the day. Ask for “le TER”, the
      regional train, and check whether the board says “car”, which means a coach outside.
    phrases:
      carcassonne:
        target: Il faut une réservation dans le prochain train pour Carcassonne ?
        pronunciation: eel foh ewn ray-zehr-vah-syohn dahn luh proh-shan tran poor kahr-kah-son
        english: Does the next Carcassonne train need a reservation?
        responses:
          - target: Non, c’est un régional.
            pronunciation: nohn, seh tan ray-zhyoh-nahl
            meaning: No, it’s a regional train.
          - target: Oui, c’est le train de Marseille.
            pronunciation: wee, seh luh tran duh mahr-sehy
            meaning: Yes, it’s the Marseille train.
      albi:
        target: Pour la cathédrale d’Albi, quel arrêt ?
        pronunciation: poor lah kah-tay-drahl dahl-bee, kehl ah-reh
        english: Which stop for Albi cathedral?
        responses:
          - target: Albi-Ville.
            pronunciation: ahl-bee veel
            meaning: Albi-Ville.
          - target: Le premier des deux, pas Madeleine.
            pronunciation: luh pruh-myay day duh, pah mahd-lehn
            meaning: The first of the two, not Madeleine.
      andorra:
        target: Comment rejoindre l’Andorre ?
        pronunciation: koh-mahn ruh-zhwandr lahn-dor
        english: How do I get to Andorra?
        responses:
          - target: En car, depuis la gare routière.
            pronunciation: ahn kahr, duh-pwee lah gahr roo-tyehr
            meaning: By coach, from the bus station.
          - target: Le train s’arrête avant la frontière.
            pronunciation: luh tran sah-reht ah-vahn lah frohn-tyehr
            meaning: The train stops short of the border.
      capitole:
        target: Pour le Capitole, je prends le métro à Marengo ?
        pronunciation: poor luh kah-pee-tol, zhuh prahn luh may-troh ah mah-ran-goh
        english: For the Capitole, do I take the metro from Marengo?
        responses:
          - target: Oui, ligne A, deux arrêts.
            pronunciation: wee, leeny ah, duh zah-reh
            meaning: Yes, line A, two stops.
          - target: Oui, suivez le souterrain.
            pronunciation: wee, swee-vay luh soo-teh-ran
            meaning: Yes, follow the underpass.
  blagnac:
    name: Aéroport de Toulouse-Blagnac
    englishName: Toulouse Airport
    scenario: airport
    position: [43.6305, 1.374]
    matchRadiusM: 1000
    note: >-
      The airport shares its runways with Airbus, so odd aircraft are a common sight. Ask for “la navette” to reach the centre, and say
      “Matabiau” for the railway station. It has its own fare, so buy that ticket before joining the queue.
    phrases:
      shuttle:
        target: La navette dessert Jean-Jaurès et Matabiau ?
        pronunciation: lah nah-veht day-sehr zhahn zhoh-rehs ay mah-tah-byoh
        english: Does the shuttle call at Jean-Jaurès and Matabiau?
        responses:
          - target: Oui, les deux.
            pronunciation: wee, lay duh
            meaning: Yes, both.
          - target: Oui, la gare est le terminus.
            pronunciation: wee, lah gahr eh luh tehr-mee-news
            meaning: Yes, the station is the last stop.
      cassoulet:
        target: Une boîte de cassoulet passe au contrôle ?
        pronunciation: ewn bwaht duh kah-soo-leh pahs oh kohn-trohl
        english: Will a tin of cassoulet get through security?
        responses:
          - target: Non, mettez-la en soute.
            pronunciation: nohn, meh-tay lah ahn soot
            meaning: No, put it in the hold.
          - target: Non, achetez-la après le contrôle.
            pronunciation: nohn, ahsh-tay lah ah-preh luh kohn-trohl
            meaning: No, buy it after security.
      violets:
        target: Où trouver des bonbons à la violette ?
        pronunciation: oo troo-vay day bohn-bohn ah lah vyoh-leht
        english: Where can I find violet sweets?
        responses:
          - target: À la boutique de produits régionaux.
            pronunciation: ah lah boo-teek duh proh-dwee ray-zhyoh-noh
            meaning: In the regional produce shop.
          - target: En zone d’embarquement.
            pronunciation: ahn zohnn dahn-bahr-kuh-mahn
            meaning: In the departure area.
      beluga:
        isSmallTalk: true
        target: Cet avion en forme de baleine, c’est quoi ?
        pronunciation: seht ah-vyohn ahn form duh bah-lehn, seh kwah
        english: What’s that whale-shaped plane?
        responses:
          - target: Le Beluga d’Airbus.
            pronunciation: luh bay-lew-gah dehr-bews
            meaning: The Airbus Beluga.
          - target: Un avion cargo, il apporte les ailes.
            pronunciation: an nah-vyohn kahr-goh, eel ah-port lay zehl
            meaning: A cargo plane. It brings the wings in.
