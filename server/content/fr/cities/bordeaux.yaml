name: Bordeaux
countryCode: FR
position: [44.8378, -0.5792]
radiusKm: 14
venues:
  cite-du-vin:
    name: La Cité du Vin
    scenario: museum
    position: [44.8625, -0.5501]
    matchRadiusM: 100
    note: >-
      This swirling building covers the wines of the whole world. A handheld guide triggers the displays, and the visit ends with a glass on
      the top floor. Ask for the guide “en anglais”, and keep your ticket for the tasting at “le Belvédère”.
    phrases:
      belvedere:
        target: Le verre au belvédère est compris ?
        pronunciation: luh vehr oh behl-vay-dehr eh kohn-pree
        english: Is the glass of wine at the top included?
        responses:
          - target: Oui, gardez votre billet.
            pronunciation: wee, gahr-day votr bee-yeh
            meaning: Yes, keep your ticket.
          - target: Oui, ou un jus de raisin.
            pronunciation: wee, oo an zhew duh reh-zan
            meaning: Yes, or a grape juice.
      smell:
        target: Où sont les cloches pour sentir les arômes ?
        pronunciation: oo sohn lay klosh poor sahn-teer lay zah-rohm
        english: Where are the jars for smelling the aromas?
        responses:
          - target: Au buffet des cinq sens.
            pronunciation: oh bew-feh day sank sahns
            meaning: At the buffet of the five senses.
          - target: Plus loin, pressez la poire.
            pronunciation: plew lwan, preh-say lah pwahr
            meaning: Further on. Squeeze the bulb.
      workshop:
        target: Il reste de la place à l’atelier de dégustation ?
        pronunciation: eel rehst duh lah plahs ah lah-tuh-lyay duh day-gews-tah-syohn
        english: Is there room in the tasting workshop?
        responses:
          - target: Oui, à seize heures.
            pronunciation: wee, ah sehz uhr
            meaning: Yes, at four.
          - target: Celui en anglais est complet, désolé.
            pronunciation: suh-lwee ahn nahn-gleh eh kohn-pleh, day-zoh-lay
            meaning: The English one is full, sorry.
      boat:
        target: On peut rentrer au centre par la Garonne ?
        pronunciation: ohn puh rahn-tray oh sahntr pahr lah gah-ron
        english: Can we go back to the centre by river?
        responses:
          - target: Oui, le ponton est derrière.
            pronunciation: wee, luh pohn-tohn eh deh-ryehr
            meaning: Yes, the pontoon is behind the building.
          - target: Oui, mais le tram passe plus souvent.
            pronunciation: wee, meh luh trahm pahs plew soo-vahn
            meaning: Yes, but the tram is more frequent.
      shape:
        isSmallTalk: true
        target: Le bâtiment représente une carafe ?
        pronunciation: luh bah-tee-mahn ruh-pray-zahnt ewn kah-rahf
        english: Is the building meant to be a decanter?
        responses:
          - target: Plutôt le vin qui tourne dans le verre.
            pronunciation: plew-toh luh van kee toorn dahn luh vehr
            meaning: More like wine swirling in a glass.
          - target: Ou un cep de vigne, à vous de voir.
            pronunciation: oo an sehp duh veeny, ah voo duh vwahr
            meaning: Or a vine stock. You decide.
  saint-andre:
    name: Cathédrale Saint-André
    englishName: Bordeaux Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [44.8377, -0.5776]
    matchRadiusM: 80
    note: >-
      Eleanor of Aquitaine married the future Louis VII here in 1137. The bell tower stands apart and has its own ticket. Ask for “la tour
      Pey-Berland” if you want the climb, and save your walk round the nave until any Mass has ended.
    phrases:
      tower:
        target: La tour Pey-Berland, c’est la même entrée ?
        pronunciation: lah toor peh behr-lahn, seh lah mehm ahn-tray
        english: Is it the same entrance for the Pey-Berland tower?
        responses:
          - target: Non, elle est à part, derrière.
            pronunciation: nohn, ehl eh tah pahr, deh-ryehr
            meaning: No, it’s separate, round the back.
          - target: Non, et il faut un créneau.
            pronunciation: nohn, ay eel foh tan kray-noh
            meaning: No, and you need a time slot.
      portal:
        target: De quel côté est le portail royal ?
        pronunciation: duh kehl koh-tay eh luh por-tahy rwah-yahl
        english: Which side is the Royal Portal on?
        responses:
          - target: Au nord, à l’extérieur.
            pronunciation: oh nor, ah lehks-tay-ryuhr
            meaning: The north, outside.
          - target: Sortez et prenez à gauche.
            pronunciation: sor-tay ay pruh-nay ah gohsh
            meaning: Go out and turn left.
      eleanor:
        isSmallTalk: true
        target: Aliénor s’est mariée dans cette nef ?
        pronunciation: ah-lyay-nor seh mah-ryay dahn seht nehf
        english: Was Eleanor married in this nave?
        responses:
          - target: Ici, mais presque tout a été rebâti.
            pronunciation: ee-see, meh prehsk too tah ay-tay ruh-bah-tee
            meaning: Here, but nearly all of it has been rebuilt.
          - target: Oui, la première fois.
            pronunciation: wee, lah pruh-myehr fwah
            meaning: Yes, the first time.
      bells:
        isSmallTalk: true
        target: Pourquoi le clocher est séparé ?
        pronunciation: poor-kwah luh kloh-shay eh say-pah-ray
        english: Why is the bell tower separate?
        responses:
          - target: Le sol est marécageux.
            pronunciation: luh sol eh mah-ray-kah-zhuh
            meaning: The ground is marshy.
          - target: À cause des vibrations des cloches.
            pronunciation: ah kohz day vee-brah-syohn day klosh
            meaning: Because of vibration from the bells.
  aquitaine:
    name: Musée d’Aquitaine
    englishName: Museum of Aquitaine
    scenario: museum
    position: [44.8355, -0.575]
    note: >-
      The museum runs from prehistory to the modern port, and deals frankly with the city’s part in the slave trade. The route is long, so
      name the period that you want at the desk.
    phrases:
      venus:
        target: Où est la Vénus à la corne ?
        pronunciation: oo eh lah vay-news ah lah korn
        english: Where’s the Venus with the horn?
        responses:
          - target: Au début, en préhistoire.
            pronunciation: oh day-bew, ahn pray-ees-twahr
            meaning: At the start, in prehistory.
          - target: Celle de Laussel ? Première salle.
            pronunciation: sehl duh loh-sehl, pruh-myehr sahl
            meaning: The Laussel one? First room.
      slavery:
        target: Je cherche les salles sur la traite et l’esclavage.
        pronunciation: zhuh shehrsh lay sahl sewr lah treht ay lehs-klah-vahzh
        english: I’m looking for the rooms on the slave trade.
        responses:
          - target: À l’étage, au dix-huitième siècle.
            pronunciation: ah lay-tahzh, oh deez-wee-tyehm syehkl
            meaning: Upstairs, in the eighteenth century.
          - target: Après les maquettes de navires.
            pronunciation: ah-preh lay mah-keht duh nah-veer
            meaning: After the model ships.
      montaigne:
        isSmallTalk: true
        target: C’est le tombeau de Montaigne ?
        pronunciation: seh luh tohn-boh duh mohn-tehny
        english: Is this Montaigne’s tomb?
        responses:
          - target: Son cénotaphe, il est vide.
            pronunciation: sohn say-noh-tahf, eel eh veed
            meaning: His cenotaph. It’s empty.
          - target: Oui, il a été maire de Bordeaux.
            pronunciation: wee, eel ah ay-tay mehr duh bor-doh
            meaning: Yes, he was mayor of Bordeaux.
      english:
        isSmallTalk: true
        answerInput: number
        target: Bordeaux a été anglaise combien de temps ?
        pronunciation: bor-doh ah ay-tay ahn-glehz kohn-byan duh tahn
        english: How long was Bordeaux English?
        responses:
          - target: Trois siècles.
            pronunciation: trwah syehkl
            meaning: Three centuries.
          - target: Jusqu’à la bataille de Castillon.
            pronunciation: zhews-kah lah bah-tahy duh kahs-tee-yohn
            meaning: Until the Battle of Castillon.
  bassins:
    name: Bassins des Lumières
    scenario: attraction
    position: [44.8698, -0.559]
    matchRadiusM: 160
    note: >-
      Paintings are projected over the water inside a wartime submarine base. It is dark, loud and cool all year. Locals know it as “la base
      sous-marine”. Keep children beside you near the pools, and leave your flash off.
    phrases:
      loop:
        target: La projection tourne en boucle ?
        pronunciation: lah proh-zhehk-syohn toorn ahn bookl
        english: Does the projection run on a loop?
        responses:
          - target: Oui, entrez quand vous voulez.
            pronunciation: wee, ahn-tray kahn voo voo-lay
            meaning: Yes, go in whenever you like.
          - target: Oui, restez aussi longtemps que vous voulez.
            pronunciation: wee, rehs-tay oh-see lohn-tahn kuh voo voo-lay
            meaning: Yes, stay as long as you like.
      cold:
        target: Il fait froid dans la base sous-marine ?
        pronunciation: eel feh frwah dahn lah bahz soo-mah-reen
        english: Is it cold inside the submarine base?
        responses:
          - target: Oui, gardez votre manteau.
            pronunciation: wee, gahr-day votr mahn-toh
            meaning: Yes, keep your coat on.
          - target: Frais, même en été.
            pronunciation: freh, mehm ahn nay-tay
            meaning: Cool, even in summer.
      water:
        target: Il y a des barrières autour des bassins ?
        pronunciation: eel yah day bah-ryehr oh-toor day bah-san
        english: Are there railings round the pools?
        responses:
          - target: Oui, mais tenez les enfants par la main.
            pronunciation: wee, meh tuh-nay lay zahn-fahn pahr lah man
            meaning: Yes, but hold the children’s hands.
          - target: Oui, mais ne vous penchez pas, l’eau est profonde.
            pronunciation: wee, meh nuh voo pahn-shay pah, loh eh proh-fohnd
            meaning: Yes, but don’t lean over. The water is deep.
      built:
        isSmallTalk: true
        target: Qui a construit ce bunker ?
        pronunciation: kee ah kohn-strwee suh boon-kehr
        english: Who built this bunker?
        responses:
          - target: Les Allemands, pendant l’Occupation.
            pronunciation: lay zahl-mahn, pahn-dahn loh-kew-pah-syohn
            meaning: The Germans, during the Occupation.
          - target: Des travailleurs forcés, dont beaucoup d’Espagnols.
            pronunciation: day trah-vah-yuhr for-say, dohn boh-koo dehs-pah-nyol
            meaning: Forced labourers, many of them Spanish.
  grand-theatre:
    name: Grand Théâtre de Bordeaux
    englishName: Bordeaux Opera House
    kind: Opera House
    scenario: attraction
    position: [44.8426, -0.5741]
    matchRadiusM: 60
    note: >-
      The opera house of 1780 has a blue and gold auditorium. You see it at a performance or on a booked tour. Ask at “la billetterie” about
      tours, and check for “visibilité réduite” before buying a seat at the side.
    phrases:
      blue:
        target: On entre dans la salle bleu et or pendant la visite ?
        pronunciation: ohn nahntr dahn lah sahl bluh ay or pahn-dahn lah vee-zeet
        english: Does the tour go into the blue and gold auditorium?
        responses:
          - target: Oui, sauf répétition.
            pronunciation: wee, sohf ray-pay-tee-syohn
            meaning: Yes, unless there’s a rehearsal.
          - target: Oui, quelques minutes.
            pronunciation: wee, kehl-kuh mee-newt
            meaning: Yes, for a few minutes.
      gods:
        target: On voit bien la scène depuis le paradis ?
        pronunciation: ohn vwah byan lah sehn duh-pwee luh pah-rah-dee
        english: Can you see the stage well from the top gallery?
        responses:
          - target: De face, oui.
            pronunciation: duh fahs, wee
            meaning: From the centre, yes.
          - target: Sur les côtés, il y a des colonnes.
            pronunciation: sewr lay koh-tay, eel yah day koh-lon
            meaning: At the sides there are columns.
      statues:
        isSmallTalk: true
        target: Que représentent les douze statues de la façade ?
        pronunciation: kuh ruh-pray-zahnt lay dooz stah-tew duh lah fah-sahd
        english: What do the twelve statues on the front represent?
        responses:
          - target: Neuf muses et trois déesses.
            pronunciation: nuhf mewz ay trwah day-ehs
            meaning: Nine muses and three goddesses.
          - target: Les muses, avec Junon, Vénus et Minerve.
            pronunciation: lay mewz, ah-vehk zhew-nohn, vay-news ay mee-nehrv
            meaning: The muses, with Juno, Venus and Minerva.
      stairs:
        isSmallTalk: true
        target: Cet escalier a inspiré l’Opéra de Paris ?
        pronunciation: seht ehs-kah-lyay ah an-spee-ray loh-pay-rah duh pah-ree
        english: Did this staircase inspire the Paris Opéra?
        responses:
          - target: Oui, Garnier l’admirait.
            pronunciation: wee, gahr-nyay lahd-mee-reh
            meaning: Yes, Garnier admired it.
          - target: Oui, le nôtre a un siècle de plus.
            pronunciation: wee, luh nohtr ah an syehkl duh plews
            meaning: Yes, ours is a century older.
  porte-cailhau:
    name: Porte Cailhau
    englishName: Cailhau Gate
    kind: Monument
    scenario: outdoor_sight
    position: [44.8388, -0.5685]
    matchRadiusM: 40
    note: >-
      This turreted gate of the 1490s was the city’s entrance from the river. Ask “On peut monter ?” before you climb, as there is little
      room inside. Duck at the low doorways, and let people coming down the spiral stair pass first.
    phrases:
      view:
        target: On voit le pont de pierre de là-haut ?
        pronunciation: ohn vwah luh pohn duh pyehr duh lah oh
        english: Can you see the stone bridge from up there?
        responses:
          - target: Oui, par les fenêtres du dernier étage.
            pronunciation: wee, pahr lay fuh-nehtr dew dehr-nyay ray-tahzh
            meaning: Yes, from the top-floor windows.
          - target: Oui, baissez la tête en montant.
            pronunciation: wee, beh-say lah teht ahn mohn-tahn
            meaning: Yes. Mind your head going up.
      mirror:
        target: Le miroir d’eau fonctionne en ce moment ?
        pronunciation: luh mee-rwahr doh fohnk-syon ahn suh moh-mahn
        english: Is the water mirror running at the moment?
        responses:
          - target: Oui, devant la place de la Bourse.
            pronunciation: wee, duh-vahn lah plahs duh lah boors
            meaning: Yes, in front of Place de la Bourse.
          - target: Non, il est vidé l’hiver.
            pronunciation: nohn, eel eh vee-day lee-vehr
            meaning: No, it’s drained in winter.
      king:
        isSmallTalk: true
        target: Quel roi est sculpté sur la porte ?
        pronunciation: kehl rwah eh skewl-tay sewr lah port
        english: Which king is carved on the gate?
        responses:
          - target: Charles huit.
            pronunciation: shahrl weet
            meaning: Charles VIII.
          - target: Celui qui est mort en heurtant un linteau.
            pronunciation: suh-lwee kee eh mor ahn uhr-tahn an lan-toh
            meaning: The one who died after hitting a lintel.
      bell:
        isSmallTalk: true
        target: La Grosse Cloche, c’est une autre porte ?
        pronunciation: lah grohs klosh, seh tewn ohtr port
        english: Is the Grosse Cloche a different gate?
        responses:
          - target: Oui, rue Saint-James.
            pronunciation: wee, rew san zhahm
            meaning: Yes, on Rue Saint-James.
          - target: Oui, à dix minutes dans les ruelles.
            pronunciation: wee, ah dee mee-newt dahn lay rew-ehl
            meaning: Yes, ten minutes through the lanes.
  capucins:
    name: Marché des Capucins
    scenario: market
    position: [44.8305, -0.568]
    matchRadiusM: 90
    note: >-
      Locals call the covered market “les Capus”. At weekends they eat oysters here in the morning with a glass of white wine. Give your
      name at the oyster stall for a table, and order by “la demi-douzaine”, the half-dozen.
    phrases:
      oysters:
        target: Six huîtres d’Arcachon et un verre d’entre-deux-mers.
        pronunciation: see zweetr dahr-kah-shohn ay an vehr dahntr duh mehr
        english: Six Arcachon oysters and a glass of Entre-Deux-Mers.
        responses:
          - target: Avec un peu de pâté ?
            pronunciation: ah-vehk an puh duh pah-tay
            meaning: With a little pâté?
          - target: Donnez votre prénom, on vous appelle.
            pronunciation: doh-nay votr pray-nohn, ohn voo zah-pehl
            meaning: Give your name and we’ll call you.
      grenier:
        target: C’est quoi, le grenier médocain ?
        pronunciation: seh kwah, luh gruh-nyay may-doh-kan
        english: What is grenier médocain?
        responses:
          - target: De la panse de porc, bien poivrée.
            pronunciation: duh lah pahns duh por, byan pwah-vray
            meaning: Pig’s stomach, well peppered.
          - target: Une charcuterie, goûtez.
            pronunciation: ewn shahr-kew-tree, goo-tay
            meaning: A cold meat. Try some.
      ceps:
        target: Ces cèpes viennent du Médoc ?
        pronunciation: say sehp vyehn dew may-dok
        english: Are these ceps from the Médoc?
        responses:
          - target: Oui, ramassés hier.
            pronunciation: wee, rah-mah-say yehr
            meaning: Yes, picked yesterday.
          - target: Non, de Corrèze.
            pronunciation: nohn, duh koh-rehz
            meaning: No, from Corrèze.
      crepinette:
        isSmallTalk: true
        target: On mange vraiment des crépinettes avec les huîtres ?
        pronunciation: ohn mahnzh vreh-mahn day kray-pee-neht ah-vehk lay zweetr
        english: Do people really eat sausage patties with oysters?
        responses:
          - target: Oui, le chaud et le froid !
            pronunciation: wee, luh shoh ay luh frwah
            meaning: Yes, hot with cold!
          - target: Surtout à Noël.
            pronunciation: sewr-too ah noh-ehl
            meaning: Especially at Christmas.
  la-tupina:
    name: La Tupina
    scenario: restaurant
    position: [44.833, -0.5622]
    matchRadiusM: 50
    note: >-
      South-western food has been cooked over the open hearth here since 1968. Duck fat goes into most things, and portions are large. Book,
      ask “Qu’est-ce qu’il y a dans la cheminée ?” to hear what is roasting, and check with the cook before going near the fire.
    phrases:
      hearth:
        target: Qu’est-ce qui tourne à la broche ?
        pronunciation: kehs kee toorn ah lah brosh
        english: What’s turning on the spit?
        responses:
          - target: Un poulet fermier.
            pronunciation: an poo-leh fehr-myay
            meaning: A free-range chicken.
          - target: Une épaule d’agneau, pour deux.
            pronunciation: ewn ay-pohl dah-nyoh, poor duh
            meaning: A shoulder of lamb, for two.
      chips:
        target: Avec des frites à la graisse de canard.
        pronunciation: ah-vehk day freet ah lah grehs duh kah-nahr
        english: With chips fried in duck fat.
        responses:
          - target: Elles sont faites dans la cheminée.
            pronunciation: ehl sohn feht dahn lah shuh-mee-nay
            meaning: They’re cooked on the hearth.
          - target: Une portion suffit pour deux.
            pronunciation: ewn por-syohn sew-fee poor duh
            meaning: One portion is enough for two.
      lamprey:
        target: Vous avez de la lamproie à la bordelaise ?
        pronunciation: voo zah-vay duh lah lahn-prwah ah lah bor-duh-lehz
        english: Do you have lamprey in red wine?
        responses:
          - target: Oui, avec des poireaux.
            pronunciation: wee, ah-vehk day pwah-roh
            meaning: Yes, with leeks.
          - target: Non, elle est devenue rare.
            pronunciation: nohn, ehl eh duhv-new rahr
            meaning: No, it’s become scarce.
      name:
        isSmallTalk: true
        target: Que veut dire tupina ?
        pronunciation: kuh vuh deer too-pee-nah
        english: What does tupina mean?
        responses:
          - target: Le chaudron, en basque.
            pronunciation: luh shoh-drohn, ahn bahsk
            meaning: Cauldron, in Basque.
          - target: C’est la marmite, là, sur le feu.
            pronunciation: seh lah mahr-meet, lah, sewr luh fuh
            meaning: It’s that pot on the fire.
  entrecote:
    name: L’Entrecôte
    scenario: restaurant
    position: [44.8436, -0.5745]
    matchRadiusM: 35
    note: >-
      There are no bookings and only one meal, walnut salad followed by steak and chips. Join the queue before the doors open. The waiter
      will ask “Quelle cuisson ?”: answer “bleu”, “saignant” or “à point”, from rarest to medium.
    phrases:
      queue:
        answerInput: number
        target: D’ici, on en a pour combien de temps de queue ?
        pronunciation: dee-see, ohn nahn nah poor kohn-byan duh tahn duh kuh
        english: How long is the queue from here?
        responses:
          - target: Une demi-heure, ça avance vite.
            pronunciation: ewn duh-mee uhr, sah ah-vahns veet
            meaning: Half an hour, it moves fast.
          - target: Vous serez du deuxième service.
            pronunciation: voo suh-ray dew duh-zyehm sehr-vees
            meaning: You’ll be in the second sitting.
      blue:
        target: Deux entrecôtes, une bleue et une à point.
        pronunciation: duh zahn-truh-koht, ewn bluh ay ewn ah pwan
        english: Two steaks, one very rare and one medium.
        responses:
          - target: Je le note sur la nappe.
            pronunciation: zhuh luh not sewr lah nahp
            meaning: I’ll write it on the tablecloth.
          - target: Et le bordeaux de la maison ?
            pronunciation: ay luh bor-doh duh lah meh-zohn
            meaning: And the house Bordeaux?
      chips:
        target: On peut avoir encore des frites allumettes ?
        pronunciation: ohn puh ah-vwahr ahn-kor day freet ah-lew-meht
        english: Can we have more matchstick chips?
        responses:
          - target: C’est à volonté.
            pronunciation: seh tah voh-lohn-tay
            meaning: They’re unlimited.
          - target: J’arrive avec le plat.
            pronunciation: zhah-reev ah-vehk luh plah
            meaning: I’m coming with the dish.
      party:
        target: On peut s’installer si un ami arrive plus tard ?
        pronunciation: ohn puh san-stah-lay see an nah-mee ah-reev plew tahr
        english: Can we be seated if a friend is coming later?
        responses:
          - target: Non, il faut être au complet.
            pronunciation: nohn, eel foh tehtr oh kohn-pleh
            meaning: No, everyone has to be here.
          - target: Laissez passer les suivants.
            pronunciation: leh-say pah-say lay swee-vahn
            meaning: Let the next people go ahead.
  bar-a-vin:
    name: Le Bar à Vin
    scenario: bar
    position: [44.8434, -0.5741]
    matchRadiusM: 35
    note: >-
      The Bordeaux wine council runs this bar on the ground floor of its headquarters. Wait to be seated, then order by the glass. Say “rive
      gauche” for a Cabernet-led red or “rive droite” for Merlot, and ask the sommelier to compare them.
    phrases:
      banks:
        target: Je voudrais comparer rive gauche et rive droite.
        pronunciation: zhuh voo-dreh kohn-pah-ray reev gohsh ay reev drwaht
        english: I’d like to compare Left Bank and Right Bank.
        responses:
          - target: Un médoc et un saint-émilion, alors.
            pronunciation: an may-dok ay an san tay-mee-lyohn, ah-lor
            meaning: A Médoc and a Saint-Émilion, then.
          - target: Commencez par le merlot, plus rond.
            pronunciation: koh-mahn-say pahr luh mehr-loh, plew rohn
            meaning: Start with the Merlot, it’s softer.
      clairet:
        target: Le clairet, c’est un rosé ?
        pronunciation: luh kleh-reh, seh tan roh-zay
        english: Is clairet a rosé?
        responses:
          - target: Entre le rosé et le rouge.
            pronunciation: ahntr luh roh-zay ay luh roozh
            meaning: Between rosé and red.
          - target: Presque, et ça se boit frais.
            pronunciation: prehsk, ay sah suh bwah freh
            meaning: Nearly, and you drink it chilled.
      sauternes:
        target: Un verre de sauternes, avec du fromage.
        pronunciation: an vehr duh soh-tehrn, ah-vehk dew froh-mahzh
        english: A glass of Sauternes, with some cheese.
        responses:
          - target: Avec un bleu, c’est idéal.
            pronunciation: ah-vehk an bluh, seh tee-day-ahl
            meaning: It’s ideal with a blue.
          - target: J’ai un loupiac, dans le même esprit.
            pronunciation: zhay an loo-pyahk, dahn luh mehm ehs-pree
            meaning: I have a Loupiac, in the same style.
      buy:
        target: Ce château se vend ici à la bouteille ?
        pronunciation: suh shah-toh suh vahn ee-see ah lah boo-tehy
        english: Can I buy a bottle of this château here?
        responses:
          - target: Non, on ne sert qu’au verre.
            pronunciation: nohn, ohn nuh sehr koh vehr
            meaning: No, we only serve by the glass.
          - target: Non, je vous note le nom.
            pronunciation: nohn, zhuh voo not luh nohn
            meaning: No, I’ll write the name down for you.
  intendant:
    name: L’Intendant
    kind: Wine Shop
    scenario: winery
    position: [44.8431, -0.5749]
    matchRadiusM: 30
    note: >-
      A spiral staircase climbs through thousands of bottles, all from Bordeaux. The wines get grander as you go up. Give your budget with
      “Je cherche une bouteille autour de…”, and let the staff lift down the old vintages.
    phrases:
      ready:
        target: Un margaux prêt à boire, sans me ruiner ?
        pronunciation: an mahr-goh preh ah bwahr, sahn muh rwee-nay
        english: A Margaux that’s ready to drink and won’t ruin me?
        responses:
          - target: Prenez un second vin.
            pronunciation: pruh-nay an suh-gohn van
            meaning: Go for a château’s second wine.
          - target: Un moulis serait plus abordable.
            pronunciation: an moo-lees suh-reh plew zah-bor-dahbl
            meaning: A Moulis would be more affordable.
      stairs:
        target: Les grands crus sont en haut de l’escalier ?
        pronunciation: lay grahn krew sohn tahn oh duh lehs-kah-lyay
        english: Are the top wines at the top of the stairs?
        responses:
          - target: Oui, les prix montent avec vous.
            pronunciation: wee, lay pree mohnt ah-vehk voo
            meaning: Yes, the prices climb as you do.
          - target: Oui, appelez-moi pour les sortir.
            pronunciation: wee, ah-play mwah poor lay sor-teer
            meaning: Yes, call me to take them out.
      birth:
        target: Vous avez un bordeaux de mon année de naissance ?
        pronunciation: voo zah-vay an bor-doh duh mohn nah-nay duh neh-sahns
        english: Do you have a Bordeaux from the year I was born?
        responses:
          - target: Sans indiscrétion, laquelle ?
            pronunciation: sahn zan-dees-kray-syohn, lah-kehl
            meaning: If I may ask, which year?
          - target: Je peux en faire venir un.
            pronunciation: zhuh puh ahn fehr vuh-neer an
            meaning: I can have one brought in.
      decant:
        target: Ce pauillac, il faut le carafer ?
        pronunciation: suh poh-yahk, eel foh luh kah-rah-fay
        english: Does this Pauillac need decanting?
        responses:
          - target: Oui, deux heures avant.
            pronunciation: wee, duh zuhr ah-vahn
            meaning: Yes, two hours before.
          - target: Non, il est trop vieux pour ça.
            pronunciation: nohn, eel eh troh vyuh poor sah
            meaning: No, it’s too old for that.
  pape-clement:
    name: Château Pape Clément
    scenario: winery
    position: [44.806, -0.647]
    matchRadiusM: 250
    note: >-
      This ancient Graves vineyard, once owned by a pope, is now surrounded by the suburb of Pessac. Book tours and workshops ahead. Ask for
      “un crachoir” at the tasting, as spitting is quite polite.
    phrases:
      white:
        target: On va déguster votre pessac-léognan blanc ?
        pronunciation: ohn vah day-gews-tay votr peh-sahk lay-oh-nyahn blahn
        english: Will we be tasting your white Pessac-Léognan?
        responses:
          - target: Selon la formule choisie.
            pronunciation: suh-lohn lah for-mewl shwah-zee
            meaning: It depends on the tour you chose.
          - target: Non, on en produit très peu.
            pronunciation: nohn, ohn nahn proh-dwee treh puh
            meaning: No, we make very little of it.
      blend:
        target: On peut assembler sa propre bouteille ?
        pronunciation: ohn puh ah-sahn-blay sah propr boo-tehy
        english: Can we blend our own bottle?
        responses:
          - target: Oui, à l’atelier, et vous l’emportez.
            pronunciation: wee, ah lah-tuh-lyay, ay voo lahn-por-tay
            meaning: Yes, in the workshop, and you take it home.
          - target: Il faut s’inscrire la veille.
            pronunciation: eel foh san-skreer lah vehy
            meaning: You need to sign up the day before.
      pope:
        isSmallTalk: true
        target: Quel pape a donné son nom au château ?
        pronunciation: kehl pahp ah doh-nay sohn nohn oh shah-toh
        english: Which pope gave the château its name?
        responses:
          - target: Clément cinq, archevêque de Bordeaux.
            pronunciation: klay-mahn sank, ahr-shuh-vehk duh bor-doh
            meaning: Clement V, Archbishop of Bordeaux.
          - target: Le premier pape d’Avignon.
            pronunciation: luh pruh-myay pahp dah-vee-nyohn
            meaning: The first Avignon pope.
      olives:
        isSmallTalk: true
        answerInput: number
        target: Les oliviers du parc ont quel âge ?
        pronunciation: lay zoh-lee-vyay dew pahrk ohn kehl ahzh
        english: How old are the olive trees in the grounds?
        responses:
          - target: Plus de mille ans.
            pronunciation: plews duh meel ahn
            meaning: Over a thousand years.
          - target: Très vieux, ils ont été transplantés.
            pronunciation: treh vyuh, eel zohn tay-tay trahn-splahn-tay
            meaning: Very old. They were transplanted.
  cadiot-badie:
    name: Cadiot-Badie
    kind: Chocolate Shop
    scenario: bakery
    position: [44.8441, -0.5765]
    matchRadiusM: 40
    note: >-
      This chocolate shop on the Allées de Tourny dates from 1826. Several of its sweets contain wine or brandy. Ask “Lesquels sont sans
      alcool ?” if that matters, then point and let the assistant fill your box.
    phrases:
      grapes:
        target: Vous avez des chocolats au raisin et à la fine ?
        pronunciation: voo zah-vay day shoh-koh-lah oh reh-zan ay ah lah feen
        english: Do you have chocolates with grapes and local brandy?
        responses:
          - target: Oui, ces truffes-là.
            pronunciation: wee, say trewf lah
            meaning: Yes, those truffles.
          - target: Je vous en fais goûter un.
            pronunciation: zhuh voo zahn feh goo-tay an
            meaning: I’ll let you try one.
      guinettes:
        target: Les guinettes ont encore leur noyau ?
        pronunciation: lay gee-neht ohn tahn-kor luhr nwah-yoh
        english: Do the liqueur cherries still have their stones?
        responses:
          - target: Oui, croquez doucement.
            pronunciation: wee, kroh-kay doos-mahn
            meaning: Yes, bite gently.
          - target: Oui, et il y a de l’alcool.
            pronunciation: wee, ay eel yah duh lahl-kol
            meaning: Yes, and they contain alcohol.
      red:
        target: Lequel irait avec un vieux bordeaux rouge ?
        pronunciation: luh-kehl ee-reh ah-vehk an vyuh bor-doh roozh
        english: Which would go with an old red Bordeaux?
        responses:
          - target: Une ganache noire, toute simple.
            pronunciation: ewn gah-nahsh nwahr, toot sanpl
            meaning: A plain dark ganache.
          - target: Évitez le chocolat au lait.
            pronunciation: ay-vee-tay luh shoh-koh-lah oh leh
            meaning: Avoid the milk chocolate.
      shoe:
        isSmallTalk: true
        target: Cet escarpin est tout en chocolat ?
        pronunciation: seht ehs-kahr-pan eh too tahn shoh-koh-lah
        english: Is this high-heeled shoe all chocolate?
        responses:
          - target: Oui, talon compris.
            pronunciation: wee, tah-lohn kohn-pree
            meaning: Yes, heel included.
          - target: Oui, il voyage mal en été.
            pronunciation: wee, eel vwah-yahzh mahl ahn nay-tay
            meaning: Yes, and it travels badly in summer.
  saint-jean:
    name: Gare de Bordeaux-Saint-Jean
    scenario: train_station
    position: [44.8256, -0.556]
    matchRadiusM: 220
    note: >-
      The station is a tram ride south of the centre. Locals say just “Saint-Jean”. For Saint-Émilion or Arcachon, ask for “le TER”, the
      regional train, and buy your ticket before boarding.
    phrases:
      emilion:
        target: Un aller-retour pour Saint-Émilion.
        pronunciation: an nah-lay ruh-toor poor san tay-mee-lyohn
        english: A return to Saint-Émilion.
        responses:
          - target: C’est le train de Bergerac.
            pronunciation: seh luh tran duh behr-zhuh-rahk
            meaning: It’s the Bergerac train.
          - target: Le village est à vingt minutes de la gare.
            pronunciation: luh vee-lahzh eh tah van mee-newt duh lah gahr
            meaning: The village is twenty minutes from the station.
      dune:
        target: Comment aller à la dune du Pilat ?
        pronunciation: koh-mahn ah-lay ah lah dewn dew pee-lah
        english: How do I get to the Dune du Pilat?
        responses:
          - target: Train pour Arcachon, puis le bus.
            pronunciation: tran poor ahr-kah-shohn, pwee luh bews
            meaning: Train to Arcachon, then the bus.
          - target: Partez tôt, c’est bondé l’été.
            pronunciation: pahr-tay toh, seh bohn-day lay-tay
            meaning: Leave early, it’s packed in summer.
      tram:
        target: Le tram pour les Quinconces est devant la gare ?
        pronunciation: luh trahm poor lay kan-kohns eh duh-vahn lah gahr
        english: Is the tram for Quinconces outside the station?
        responses:
          - target: Oui, sur le parvis.
            pronunciation: wee, sewr luh pahr-vee
            meaning: Yes, on the forecourt.
          - target: Ici, c’est Belcier. Traversez.
            pronunciation: ee-see, seh behl-syay, trah-vehr-say
            meaning: This is the Belcier side. Cross over.
      caneles:
        target: Où acheter des canelés avant le départ ?
        pronunciation: oo ahsh-tay day kahnn-lay ah-vahn luh day-pahr
        english: Where can I buy canelés before I leave?
        responses:
          - target: Il y a un stand dans le hall.
            pronunciation: eel yah an stahnd dahn luh ohl
            meaning: There’s a stand in the main hall.
          - target: Juste là, la boutique rouge.
            pronunciation: zhewst lah, lah boo-teek roozh
            meaning: Just there, the red shop.
  merignac:
    name: Aéroport de Bordeaux-Mérignac
    englishName: Bordeaux Airport
    scenario: airport
    position: [44.8305, -0.703]
    matchRadiusM: 1100
    note: >-
      The tram runs from outside the terminal to the city centre. Ask for “le tram pour le centre”, buy at the stop and validate on board.
      Pack wine bought in town in your hold luggage before you reach the check-in desk.
    phrases:
      tram:
        target: Le tram va jusqu’à Sainte-Catherine ?
        pronunciation: luh trahm vah zhews-kah sant kah-treen
        english: Does the tram go as far as Sainte-Catherine?
        responses:
          - target: Oui, en quarante minutes.
            pronunciation: wee, ahn kah-rahnt mee-newt
            meaning: Yes, in forty minutes.
          - target: Oui, avec un ticket normal.
            pronunciation: wee, ah-vehk an tee-keh nor-mahl
            meaning: Yes, on an ordinary ticket.
      wine:
        target: Je peux enregistrer cette caisse de vin ?
        pronunciation: zhuh puh ahn-ruh-zhees-tray seht kehs duh van
        english: Can I check in this case of wine?
        responses:
          - target: Oui, ça compte comme un bagage.
            pronunciation: wee, sah kohnt kom an bah-gahzh
            meaning: Yes, it counts as one bag.
          - target: Il faut un emballage renforcé.
            pronunciation: eel foh tan nahn-bah-lahzh rahn-for-say
            meaning: It needs reinforced packaging.
      billi:
        target: Mon vol part du terminal Billi ?
        pronunciation: mohn vol pahr dew tehr-mee-nahl bee-lee
        english: Does my flight leave from the Billi terminal?
        responses:
          - target: Oui, après le hall A.
            pronunciation: wee, ah-preh luh ohl ah
            meaning: Yes, beyond Hall A.
          - target: Non, du hall A.
            pronunciation: nohn, dew ohl ah
            meaning: No, from Hall A.
      vines:
        isSmallTalk: true
        target: Ce sont de vraies vignes, devant l’aérogare ?
        pronunciation: suh sohn duh vreh veeny, duh-vahn lah-ay-roh-gahr
        english: Are those real vines outside the terminal?
        responses:
          - target: Oui, on est à Bordeaux !
            pronunciation: wee, ohn neh tah bor-doh
            meaning: Yes, this is Bordeaux!
          - target: Oui, on les vendange même.
            pronunciation: wee, ohn lay vahn-dahnzh mehm
            meaning: Yes, they even get harvested.
