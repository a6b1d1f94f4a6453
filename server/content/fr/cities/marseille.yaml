name: Marseille
countryCode: FR
position: [43.2965, 5.3698]
radiusKm: 22
venues:
  notre-dame-de-la-garde:
    name: Notre-Dame de la Garde
    kind: Basilica
    scenario: place_of_worship
    position: [43.284, 5.3712]
    matchRadiusM: 130
    note: >-
      Marseille calls its hilltop basilica “la Bonne Mère”. Model boats hang inside as thanks for rescue at sea. People come to pray, so
      keep quiet and cover your shoulders.
    phrases:
      candle:
        target: Je voudrais mettre un cierge à la Bonne Mère.
        pronunciation: zhuh voo-dreh mehtr an syehrzh ah lah bon mehr
        english: I’d like to light a candle to the Bonne Mère.
        responses:
          - target: C’est en bas, à la crypte.
            pronunciation: seh tahn bah, ah lah kreept
            meaning: That’s downstairs, in the crypt.
          - target: L’offrande se met dans le tronc.
            pronunciation: loh-frahnd suh meh dahn luh trohn
            meaning: The offering goes in the box.
      bus:
        target: Le soixante redescend au Vieux-Port ?
        pronunciation: luh swah-sahnt ruh-day-sahn oh vyuh por
        english: Does the sixty go back down to the Old Port?
        responses:
          - target: Oui, depuis le parking.
            pronunciation: wee, duh-pwee luh pahr-keeng
            meaning: Yes, from the car park.
          - target: Oui, sinon c’est vingt minutes à pied.
            pronunciation: wee, see-nohn seh van mee-newt ah pyay
            meaning: Yes, or it’s twenty minutes on foot.
      boats:
        isSmallTalk: true
        target: Pourquoi ces bateaux sont suspendus ?
        pronunciation: poor-kwah say bah-toh sohn sews-pahn-dew
        english: Why are these boats hanging here?
        responses:
          - target: Ce sont des offrandes de marins.
            pronunciation: suh sohn day zoh-frahnd duh mah-ran
            meaning: They’re offerings from sailors.
          - target: En remerciement d’un sauvetage.
            pronunciation: ahn ruh-mehr-see-mahn dan sohv-tahzh
            meaning: To give thanks for a rescue.
      bullets:
        isSmallTalk: true
        target: Ce sont des impacts de balles, sur le mur ?
        pronunciation: suh sohn day zan-pahkt duh bahl, sewr luh mewr
        english: Are those bullet holes in the wall?
        responses:
          - target: Oui, ça date de la Libération.
            pronunciation: wee, sah daht duh lah lee-bay-rah-syohn
            meaning: Yes, from the Liberation.
          - target: Oui, d’août quarante-quatre.
            pronunciation: wee, doot kah-rahnt-kahtr
            meaning: Yes, from August 1944.
      island:
        isSmallTalk: true
        target: L’île en face, c’est le château d’If ?
        pronunciation: leel ahn fahs, seh luh shah-toh deef
        english: Is the island out there the Château d’If?
        responses:
          - target: La petite, oui.
            pronunciation: lah puh-teet, wee
            meaning: The small one, yes.
          - target: Les grandes, c’est le Frioul.
            pronunciation: lay grahnd, seh luh free-yool
            meaning: The big ones are the Frioul islands.
  mucem:
    name: Mucem
    scenario: museum
    position: [43.2967, 5.361]
    matchRadiusM: 160
    note: >-
      The museum of Mediterranean civilisations is a cube of concrete lace, joined by a footbridge to Fort Saint-Jean. You need a ticket
      only for the exhibitions. Say “mew-sem”, have your bag open for the check at either entrance, and ask for “la passerelle” to cross
      between them.
    phrases:
      bridge:
        target: Où prend-on la passerelle vers le fort ?
        pronunciation: oo prahn tohn lah pahs-rehl vehr luh for
        english: Where do we get on the footbridge to the fort?
        responses:
          - target: Sur le toit-terrasse.
            pronunciation: sewr luh twah teh-rahs
            meaning: On the roof terrace.
          - target: Elle est fermée, trop de mistral.
            pronunciation: ehl eh fehr-may, troh duh mees-trahl
            meaning: It’s closed, the mistral is too strong.
      ramp:
        target: On peut monter derrière la dentelle de béton ?
        pronunciation: ohn puh mohn-tay deh-ryehr lah dahn-tehl duh bay-tohn
        english: Can we walk up behind the concrete lacework?
        responses:
          - target: Oui, la rampe fait tout le tour.
            pronunciation: wee, lah rahnp feh too luh toor
            meaning: Yes, the ramp goes all the way round.
          - target: Oui, même sans billet.
            pronunciation: wee, mehm sahn bee-yeh
            meaning: Yes, even without a ticket.
      panier:
        target: Il y a une sortie vers le Panier ?
        pronunciation: eel yah ewn sor-tee vehr luh pah-nyay
        english: Is there an exit to the Panier district?
        responses:
          - target: Par la deuxième passerelle.
            pronunciation: pahr lah duh-zyehm pahs-rehl
            meaning: By the second footbridge.
          - target: Oui, en haut du fort.
            pronunciation: wee, ahn oh dew for
            meaning: Yes, at the top of the fort.
      garden:
        target: Je cherche le jardin des Migrations.
        pronunciation: zhuh shehrsh luh zhahr-dan day mee-grah-syohn
        english: I’m looking for the Garden of Migrations.
        responses:
          - target: Il est sur les remparts.
            pronunciation: eel eh sewr lay rahn-pahr
            meaning: It’s on the ramparts.
          - target: Côté fort, suivez les oliviers.
            pronunciation: koh-tay for, swee-vay lay zoh-lee-vyay
            meaning: In the fort, follow the olive trees.
  chateau-d-if:
    name: Château d’If
    kind: Castle
    scenario: museum
    position: [43.2799, 5.3251]
    matchRadiusM: 180
    note: >-
      The island prison of The Count of Monte Cristo is reached by boat from the Old Port. Landings stop in rough seas. There is little
      shade, so bring water.
    phrases:
      ticket:
        target: Le billet du bateau comprend le château ?
        pronunciation: luh bee-yeh dew bah-toh kohn-prahn luh shah-toh
        english: Does the boat ticket include the castle?
        responses:
          - target: Non, l’entrée se paie ici.
            pronunciation: nohn, lahn-tray suh peh ee-see
            meaning: No, you pay for entry here.
          - target: Non, sauf avec un pass touristique.
            pronunciation: nohn, sohf ah-vehk an pahs too-rees-teek
            meaning: No, unless you have a tourist pass.
      dantes:
        target: Laquelle est la cellule d’Edmond Dantès ?
        pronunciation: lah-kehl eh lah seh-lewl dehd-mohn dahn-tehs
        english: Which is Edmond Dantès’s cell?
        responses:
          - target: En bas, celle avec le trou.
            pronunciation: ahn bah, sehl ah-vehk luh troo
            meaning: Downstairs, the one with the hole.
          - target: Celle-ci, même s’il n’a jamais existé.
            pronunciation: sehl see, mehm seel nah zhah-meh zehg-zees-tay
            meaning: This one, though he never existed.
      boat:
        answerInput: time
        target: À quelle heure repart le dernier bateau ?
        pronunciation: ah kehl uhr ruh-pahr luh dehr-nyay bah-toh
        english: When does the last boat go back?
        responses:
          - target: C’est affiché au débarcadère.
            pronunciation: seh tah-fee-shay oh day-bahr-kah-dehr
            meaning: It’s posted at the landing stage.
          - target: Plus tôt aujourd’hui, la mer se lève.
            pronunciation: plew toh oh-zhoor-dwee, lah mehr suh lehv
            meaning: Earlier today, the sea’s getting up.
      escape:
        isSmallTalk: true
        target: Quelqu’un s’est vraiment évadé d’ici ?
        pronunciation: kehl-kan seh vreh-mahn ay-vah-day dee-see
        english: Did anyone really escape from here?
        responses:
          - target: Officiellement, personne.
            pronunciation: oh-fee-syehl-mahn, pehr-son
            meaning: Officially, nobody.
          - target: Seulement dans le roman de Dumas.
            pronunciation: suhl-mahn dahn luh roh-mahn duh dew-mah
            meaning: Only in Dumas’s novel.
  la-major:
    name: Cathédrale de la Major
    englishName: Marseille Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [43.2998, 5.3649]
    matchRadiusM: 100
    note: >-
      The striped cathedral was built in the nineteenth century above the docks. Ask for “la Major”, as nobody uses its full name. It is
      close to the waterfront but is a working church, so cover beachwear and stay at the back during Mass.
    phrases:
      old:
        target: La vieille Major se visite aussi ?
        pronunciation: lah vyehy mah-zhor suh vee-zeet oh-see
        english: Can the old cathedral be visited too?
        responses:
          - target: On la voit de l’extérieur.
            pronunciation: ohn lah vwah duh lehks-tay-ryuhr
            meaning: You can see it from outside.
          - target: Seulement à certaines occasions.
            pronunciation: suhl-mahn ah sehr-tehn zoh-kah-zyohn
            meaning: Only on special occasions.
      vaults:
        target: Comment descendre aux Voûtes, sous le parvis ?
        pronunciation: koh-mahn day-sahndr oh voot, soo luh pahr-vee
        english: How do we get down to the arches under the forecourt?
        responses:
          - target: Par les escaliers, côté mer.
            pronunciation: pahr lay zehs-kah-lyay, koh-tay mehr
            meaning: By the steps on the sea side.
          - target: Contournez la cathédrale.
            pronunciation: kohn-toor-nay lah kah-tay-drahl
            meaning: Go round the cathedral.
      stone:
        isSmallTalk: true
        target: D’où vient la pierre verte des rayures ?
        pronunciation: doo vyan lah pyehr vehrt day ray-yewr
        english: Where does the green stone in the stripes come from?
        responses:
          - target: De Florence.
            pronunciation: duh floh-rahns
            meaning: From Florence.
          - target: D’Italie, comme le marbre blanc.
            pronunciation: dee-tah-lee, kom luh mahrbr blahn
            meaning: From Italy, like the white marble.
      procession:
        isSmallTalk: true
        target: La procession du quinze août part d’ici ?
        pronunciation: lah proh-seh-syohn dew kanz oot pahr dee-see
        english: Does the 15 August procession start here?
        responses:
          - target: Oui, puis elle traverse le Panier.
            pronunciation: wee, pwee ehl trah-vehrs luh pah-nyay
            meaning: Yes, then it goes through the Panier.
          - target: Oui, en fin d’après-midi.
            pronunciation: wee, ahn fan dah-preh mee-dee
            meaning: Yes, in the late afternoon.
  vieille-charite:
    name: La Vieille Charité
    scenario: museum
    position: [43.3003, 5.3678]
    note: >-
      This seventeenth-century almshouse in the Panier has three tiers of arcades around a domed chapel. Several museums open off the
      galleries. Tell the desk whether you want “l’archéologie”, the world arts or the temporary show, and ask which floor before climbing.
    phrases:
      chapel:
        target: On peut entrer sous le dôme ovale ?
        pronunciation: ohn puh ahn-tray soo luh dohm oh-vahl
        english: Can we go in under the oval dome?
        responses:
          - target: Oui, avec le billet de l’exposition.
            pronunciation: wee, ah-vehk luh bee-yeh duh lehks-poh-zee-syohn
            meaning: Yes, with the exhibition ticket.
          - target: Pas pendant le montage.
            pronunciation: pah pahn-dahn luh mohn-tahzh
            meaning: Not while a show is being installed.
      egypt:
        target: Où se trouve la collection égyptienne ?
        pronunciation: oo suh troov lah koh-lehk-syohn ay-zheep-syehn
        english: Where is the Egyptian collection?
        responses:
          - target: Au premier, sous les arcades.
            pronunciation: oh pruh-myay, soo lay zahr-kahd
            meaning: First floor, under the arcades.
          - target: Dans le musée d’archéologie.
            pronunciation: dahn luh mew-zay dahr-kay-oh-loh-zhee
            meaning: In the archaeology museum.
      mexico:
        target: Les masques mexicains sont exposés ?
        pronunciation: lay mahsk mehk-see-kan sohn tehks-poh-zay
        english: Are the Mexican masks on show?
        responses:
          - target: Oui, au deuxième étage.
            pronunciation: wee, oh duh-zyehm ay-tahzh
            meaning: Yes, on the second floor.
          - target: Cette salle est fermée ce matin.
            pronunciation: seht sahl eh fehr-may suh mah-tan
            meaning: That room is closed this morning.
      poor:
        isSmallTalk: true
        target: Qui était enfermé ici, autrefois ?
        pronunciation: kee ay-teh ahn-fehr-may ee-see, oh-truh-fwah
        english: Who used to be shut up here?
        responses:
          - target: Les mendiants de la ville.
            pronunciation: lay mahn-dyahn duh lah veel
            meaning: The city’s beggars.
          - target: Des pauvres, enfants compris.
            pronunciation: day pohvr, ahn-fahn kohn-pree
            meaning: Poor people, children included.
  saint-victor:
    name: Abbaye Saint-Victor
    englishName: Abbey of Saint Victor
    kind: Abbey
    scenario: place_of_worship
    position: [43.2903, 5.3656]
    matchRadiusM: 60
    note: >-
      The fortified abbey stands over early Christian crypts. Ask for “les cryptes” at the back of the nave, where you pay to go down.
      Locals come to pray to the Black Virgin there, so speak softly and do not lean on the sarcophagi.
    phrases:
      crypts:
        target: Où prend-on le ticket pour les cryptes ?
        pronunciation: oo prahn tohn luh tee-keh poor lay kreept
        english: Where do we get a ticket for the crypts?
        responses:
          - target: Au fond de la nef.
            pronunciation: oh fohn duh lah nehf
            meaning: At the back of the nave.
          - target: Elles ferment pendant la messe.
            pronunciation: ehl fehrm pahn-dahn lah mehs
            meaning: They close during Mass.
      virgin:
        target: Où est la Vierge noire ?
        pronunciation: oo eh lah vyehrzh nwahr
        english: Where is the Black Virgin?
        responses:
          - target: En bas, dans sa chapelle.
            pronunciation: ahn bah, dahn sah shah-pehl
            meaning: Downstairs, in her chapel.
          - target: Dans la crypte. On la sort à la Chandeleur.
            pronunciation: dahn lah kreept, ohn lah sor ah lah shahnd-luhr
            meaning: In the crypt. She’s brought out at Candlemas.
      candles:
        isSmallTalk: true
        target: Pourquoi les cierges sont verts ?
        pronunciation: poor-kwah lay syehrzh sohn vehr
        english: Why are the candles green?
        responses:
          - target: C’est la tradition du deux février.
            pronunciation: seh lah trah-dee-syohn dew duh fay-vree-yay
            meaning: It’s the tradition on 2 February.
          - target: C’est la couleur de l’espérance.
            pronunciation: seh lah koo-luhr duh lehs-pay-rahns
            meaning: It’s the colour of hope.
      sarcophagi:
        isSmallTalk: true
        target: Ces sarcophages sont de quel siècle ?
        pronunciation: say sahr-koh-fahzh sohn duh kehl syehkl
        english: Which century are these sarcophagi from?
        responses:
          - target: Du quatrième et du cinquième.
            pronunciation: dew kah-tree-yehm ay dew san-kyehm
            meaning: The fourth and fifth.
          - target: Certains sont encore plus anciens.
            pronunciation: sehr-tan sohn tahn-kor plew zahn-syan
            meaning: Some are even older.
  cite-radieuse:
    name: Cité Radieuse
    kind: Landmark
    scenario: attraction
    position: [43.2614, 5.3964]
    matchRadiusM: 110
    note: >-
      Le Corbusier’s concrete block is still home to hundreds of people. Check in with the caretaker, keep to the public floors and talk
      quietly.
    phrases:
      roof:
        target: Le toit-terrasse est ouvert aux visiteurs ?
        pronunciation: luh twah teh-rahs eh too-vehr oh vee-zee-tuhr
        english: Is the roof terrace open to visitors?
        responses:
          - target: Oui, prenez l’ascenseur jusqu’en haut.
            pronunciation: wee, pruh-nay lah-sahn-suhr zhews-kahn oh
            meaning: Yes, take the lift to the top.
          - target: Aujourd’hui, seulement avec un guide.
            pronunciation: oh-zhoor-dwee, suhl-mahn ah-vehk an geed
            meaning: Today, only with a guide.
      flat:
        target: Comment visiter l’appartement classé ?
        pronunciation: koh-mahn vee-zee-tay lah-pahr-tuh-mahn klah-say
        english: How do we visit the listed flat?
        responses:
          - target: Par l’office de tourisme.
            pronunciation: pahr loh-fees duh too-reesm
            meaning: Through the tourist office.
          - target: Il fallait réserver, désolé.
            pronunciation: eel fah-leh ray-zehr-vay, day-zoh-lay
            meaning: You needed to book, sorry.
      street:
        answerInput: number
        target: La rue intérieure des commerces est à quel niveau ?
        pronunciation: lah rew an-tay-ryuhr day koh-mehrs eh tah kehl nee-voh
        english: Which level is the indoor shopping street on?
        responses:
          - target: Au troisième, avec l’hôtel.
            pronunciation: oh trwah-zyehm, ah-vehk loh-tehl
            meaning: The third, with the hotel.
          - target: Troisième rue. Les autres sont privées.
            pronunciation: trwah-zyehm rew, lay zohtr sohn pree-vay
            meaning: Third street. The others are private.
      fada:
        isSmallTalk: true
        target: Pourquoi on l’appelle la maison du fada ?
        pronunciation: poor-kwah ohn lah-pehl lah meh-zohn dew fah-dah
        english: Why is it called the madman’s house?
        responses:
          - target: On trouvait l’architecte un peu fou.
            pronunciation: ohn troo-veh lahr-shee-tehkt an puh foo
            meaning: People thought the architect was a bit mad.
          - target: À l’époque, ça a choqué.
            pronunciation: ah lay-pok, sah ah shoh-kay
            meaning: It was a shock at the time.
  velodrome:
    name: Stade Vélodrome
    kind: Stadium
    scenario: attraction
    position: [43.2698, 5.3959]
    matchRadiusM: 220
    note: >-
      Olympique de Marseille play here, and the city takes it personally. The ends, “les virages”, belong to the supporters’ clubs. Do not
      wear Paris colours.
    phrases:
      tour:
        target: La visite passe par les vestiaires ?
        pronunciation: lah vee-zeet pahs pahr lay vehs-tyehr
        english: Does the tour include the changing rooms?
        responses:
          - target: Oui, et par le bord de la pelouse.
            pronunciation: wee, ay pahr luh bor duh lah puh-looz
            meaning: Yes, and the side of the pitch.
          - target: Pas de visite les jours de match.
            pronunciation: pah duh vee-zeet lay zhoor duh mahtsh
            meaning: There are no tours on match days.
      stand:
        target: La tribune Ganay, c’est de quel côté ?
        pronunciation: lah tree-bewn gah-neh, seh duh kehl koh-tay
        english: Which side is the Ganay stand?
        responses:
          - target: Côté métro Sainte-Marguerite.
            pronunciation: koh-tay may-troh sant mahr-guh-reet
            meaning: On the Sainte-Marguerite metro side.
          - target: À l’opposé, faites le tour.
            pronunciation: ah loh-poh-zay, feht luh toor
            meaning: On the opposite side, go round.
      family:
        target: Les virages, c’est adapté aux enfants ?
        pronunciation: lay vee-rahzh, seh tah-dahp-tay oh zahn-fahn
        english: Are the ends suitable for children?
        responses:
          - target: Non, tout le monde est debout.
            pronunciation: nohn, too luh mohnd eh duh-boo
            meaning: No, everyone stands.
          - target: Prenez plutôt une tribune latérale.
            pronunciation: pruh-nay plew-toh ewn tree-bewn lah-tay-rahl
            meaning: Go for a side stand instead.
      scarf:
        target: Une écharpe bleu et blanc, s’il vous plaît.
        pronunciation: ewn ay-shahrp bluh ay blahn, seel voo pleh
        english: A blue and white scarf, please.
        responses:
          - target: Avec l’étoile ?
            pronunciation: ah-vehk lay-twahl
            meaning: With the star?
          - target: Vous voilà marseillais !
            pronunciation: voo vwah-lah mahr-seh-yeh
            meaning: Now you’re one of us!
  four-des-navettes:
    name: Four des Navettes
    scenario: bakery
    position: [43.2907, 5.3666]
    matchRadiusM: 40
    note: >-
      Marseille’s oldest bakery has made hard, boat-shaped biscuits since 1781. Ask for “une douzaine de navettes”, or just one to try. They
      taste of orange blossom and are meant to be hard, so do not take them back as stale.
    phrases:
      dozen:
        target: Une douzaine de navettes, s’il vous plaît.
        pronunciation: ewn doo-zehn duh nah-veht, seel voo pleh
        english: A dozen navettes, please.
        responses:
          - target: En sachet ou en boîte en fer ?
            pronunciation: ahn sah-sheh oo ahn bwaht ahn fehr
            meaning: In a bag or a tin?
          - target: Elles sont encore chaudes.
            pronunciation: ehl sohn tahn-kor shohd
            meaning: They’re still hot.
      flavour:
        target: C’est de la fleur d’oranger qu’on sent ?
        pronunciation: seh duh lah fluhr doh-rahn-zhay kohn sahn
        english: Is that orange blossom I can smell?
        responses:
          - target: Oui, le reste est secret.
            pronunciation: wee, luh rehst eh suh-kreh
            meaning: Yes, the rest is a secret.
          - target: Oui, c’est le seul parfum.
            pronunciation: wee, seh luh suhl pahr-fan
            meaning: Yes, it’s the only flavour.
      hard:
        isSmallTalk: true
        target: C’est normal qu’elles soient si dures ?
        pronunciation: seh nor-mahl kehl swah see dewr
        english: Are they meant to be this hard?
        responses:
          - target: Oui, passez-les un peu au four.
            pronunciation: wee, pah-say lay an puh oh foor
            meaning: Yes, warm them a little in the oven.
          - target: Oui, elles se gardent un an.
            pronunciation: wee, ehl suh gahrd an nahn
            meaning: Yes, they keep for a year.
      shape:
        isSmallTalk: true
        target: Pourquoi cette forme de barque ?
        pronunciation: poor-kwah seht form duh bahrk
        english: Why the boat shape?
        responses:
          - target: Pour la barque des saintes Maries.
            pronunciation: poor lah bahrk day sant mah-ree
            meaning: For the boat of the Holy Marys.
          - target: Il y a plusieurs légendes.
            pronunciation: eel yah plew-zyuhr lay-zhahnd
            meaning: There are several legends.
  chez-fonfon:
    name: Chez Fonfon
    scenario: restaurant
    position: [43.2855, 5.3511]
    matchRadiusM: 50
    note: >-
      This bouillabaisse house overlooks the fishing cove of Vallon des Auffes. The dish is a whole, costly meal, with the broth first and
      the fish after. Book ahead.
    phrases:
      bouillabaisse:
        target: Deux bouillabaisses, s’il vous plaît.
        pronunciation: duh boo-yah-behs, seel voo pleh
        english: Two bouillabaisses, please.
        responses:
          - target: Ne prenez pas d’entrée, alors.
            pronunciation: nuh pruh-nay pah dahn-tray, ah-lor
            meaning: Don’t have a starter, then.
          - target: Je vous présente les poissons.
            pronunciation: zhuh voo pray-zahnt lay pwah-sohn
            meaning: I’ll show you the fish.
      rouille:
        target: Que fait-on avec la rouille et les croûtons ?
        pronunciation: kuh feh tohn ah-vehk lah rooy ay lay kroo-tohn
        english: What do we do with the rouille and croutons?
        responses:
          - target: Tartinez, puis mettez dans la soupe.
            pronunciation: tahr-tee-nay, pwee meh-tay dahn lah soop
            meaning: Spread it on, then float them in the soup.
          - target: Doucement, elle est relevée.
            pronunciation: doos-mahn, ehl eh ruhl-vay
            meaning: Go easy, it’s spicy.
      broth:
        target: Je peux reprendre du bouillon ?
        pronunciation: zhuh puh ruh-prahndr dew boo-yohn
        english: May I have more broth?
        responses:
          - target: À volonté !
            pronunciation: ah voh-lohn-tay
            meaning: As much as you like!
          - target: Gardez de la place pour le poisson.
            pronunciation: gahr-day duh lah plahs poor luh pwah-sohn
            meaning: Leave room for the fish.
      cove:
        target: Une table qui donne sur le vallon, c’est possible ?
        pronunciation: ewn tahbl kee don sewr luh vah-lohn, seh poh-seebl
        english: Could we have a table overlooking the cove?
        responses:
          - target: Il m’en reste une à la fenêtre.
            pronunciation: eel mahn rehst ewn ah lah fuh-nehtr
            meaning: I have one left by the window.
          - target: On ne peut pas le promettre.
            pronunciation: ohn nuh puh pah luh proh-mehtr
            meaning: We can’t promise that.
  chez-etienne:
    name: Chez Étienne
    scenario: restaurant
    position: [43.2992, 5.37]
    matchRadiusM: 50
    note: >-
      A Sicilian family has run this Panier pizzeria since the 1940s. Locals share a pizza as a starter, then order squid or meat. Come
      early and bring cash.
    phrases:
      half:
        target: Une pizza moitié-moitié pour commencer.
        pronunciation: ewn peed-zah mwah-tyay mwah-tyay poor koh-mahn-say
        english: A half-and-half pizza to start.
        responses:
          - target: Anchois et fromage, c’est parti.
            pronunciation: ahn-shwah ay froh-mahzh, seh pahr-tee
            meaning: Anchovy and cheese, coming up.
          - target: Une pour deux ?
            pronunciation: ewn poor duh
            meaning: One between two?
      squid:
        target: Ensuite, des supions à l’ail.
        pronunciation: ahn-sweet, day sew-pyohn ah lahy
        english: Then the little squid with garlic.
        responses:
          - target: Je les mets au milieu ?
            pronunciation: zhuh lay meh oh mee-lyuh
            meaning: Shall I put them in the middle?
          - target: Il n’y en a plus, prenez la viande.
            pronunciation: eel nyahn nah plew, pruh-nay lah vyahnd
            meaning: They’re finished, have the meat.
      emmental:
        target: Vous mettez de l’emmental sur la pizza ?
        pronunciation: voo meh-tay duh lay-man-tahl sewr lah peed-zah
        english: Do you put Emmental on the pizza?
        responses:
          - target: Eh oui, on est à Marseille !
            pronunciation: ay wee, ohn neh tah mahr-sehy
            meaning: Of course, this is Marseille!
          - target: Pas sur celle aux anchois.
            pronunciation: pah sewr sehl oh zahn-shwah
            meaning: Not on the anchovy one.
      photos:
        isSmallTalk: true
        target: C’est Étienne, sur toutes ces photos ?
        pronunciation: seh tay-tyehn, sewr toot say foh-toh
        english: Is that Étienne in all these photos?
        responses:
          - target: Oui, avec ses clients.
            pronunciation: wee, ah-vehk say klee-yahn
            meaning: Yes, with his customers.
          - target: Oui, c’était une figure du quartier.
            pronunciation: wee, say-teh tewn fee-gewr dew kahr-tyay
            meaning: Yes, he was a local legend.
  la-caravelle:
    name: La Caravelle
    scenario: bar
    position: [43.2965, 5.3712]
    matchRadiusM: 40
    note: >-
      This old sailors’ bar is on the first floor of the Hôtel Belle-Vue. Its narrow balcony looks across the Old Port, and the few seats go
      early.
    phrases:
      balcony:
        target: Il reste une place sur le balcon ?
        pronunciation: eel rehst ewn plahs sewr luh bahl-kohn
        english: Is there a seat left on the balcony?
        responses:
          - target: Une seule table, dépêchez-vous.
            pronunciation: ewn suhl tahbl, day-peh-shay voo
            meaning: Just one table, be quick.
          - target: Non, mettez-vous près de la fenêtre.
            pronunciation: nohn, meh-tay voo preh duh lah fuh-nehtr
            meaning: No, sit near the window.
      mauresque:
        target: Une mauresque, c’est du pastis avec quoi ?
        pronunciation: ewn moh-rehsk, seh dew pahs-tees ah-vehk kwah
        english: A mauresque is pastis with what?
        responses:
          - target: Du sirop d’orgeat, à l’amande.
            pronunciation: dew see-roh dor-zhah, ah lah-mahnd
            meaning: Orgeat, an almond syrup.
          - target: De l’orgeat. À la menthe, c’est un perroquet.
            pronunciation: duh lor-zhah, ah lah mahnt, seh tan peh-roh-keh
            meaning: Almond syrup. With mint it’s a perroquet.
      kemia:
        target: Il y a la kémia avec l’apéro ?
        pronunciation: eel yah lah kay-myah ah-vehk lah-pay-roh
        english: Do nibbles come with the drinks?
        responses:
          - target: Oui, en début de soirée.
            pronunciation: wee, ahn day-bew duh swah-ray
            meaning: Yes, in the early evening.
          - target: Je vous apporte des olives.
            pronunciation: zhuh voo zah-port day zoh-leev
            meaning: I’ll bring you some olives.
      jazz:
        target: Le jazz, c’est quel soir chez vous ?
        pronunciation: luh dzhahz, seh kehl swahr shay voo
        english: Which night is your jazz night?
        responses:
          - target: Le programme est dans l’escalier.
            pronunciation: luh proh-grahm eh dahn lehs-kah-lyay
            meaning: The programme is on the stairs.
          - target: Ça reprend à la rentrée.
            pronunciation: sah ruh-prahn ah lah rahn-tray
            meaning: It starts again in September.
  pere-blaize:
    name: Père Blaize
    scenario: pharmacy
    position: [43.2948, 5.3784]
    matchRadiusM: 40
    note: >-
      This herbalist and pharmacy in Noailles has blended plants since 1815. Tell staff about any medicines you take, because herbs can
      interact with them.
    phrases:
      blend:
        target: Vous pouvez me préparer une tisane pour dormir ?
        pronunciation: voo poo-vay muh pray-pah-ray ewn tee-zahnn poor dor-meer
        english: Could you blend me a herbal tea for sleep?
        responses:
          - target: Vous suivez un traitement ?
            pronunciation: voo swee-vay an treht-mahn
            meaning: Are you on any medication?
          - target: J’ai un mélange déjà prêt.
            pronunciation: zhay an may-lahnzh day-zhah preh
            meaning: I have a blend ready-made.
      verbena:
        target: Cinquante grammes de verveine en vrac.
        pronunciation: san-kahnt grahm duh vehr-vehn ahn vrahk
        english: Fifty grams of loose verbena.
        responses:
          - target: Ça fait un gros sachet.
            pronunciation: sah feh an groh sah-sheh
            meaning: That makes a big bag.
          - target: En feuilles entières ?
            pronunciation: ahn fuhy ahn-tyehr
            meaning: Whole leaves?
      infuse:
        answerInput: number
        target: Ces plantes infusent combien de temps ?
        pronunciation: say plahnt an-fewz kohn-byan duh tahn
        english: How long do these herbs need to brew?
        responses:
          - target: Dix minutes, à couvert.
            pronunciation: dee mee-newt, ah koo-vehr
            meaning: Ten minutes, covered.
          - target: Les racines, faites-les bouillir.
            pronunciation: lay rah-seen, feht lay boo-yeer
            meaning: The roots need boiling.
      drawers:
        isSmallTalk: true
        target: Ces tiroirs en bois sont d’origine ?
        pronunciation: say tee-rwahr ahn bwah sohn doh-ree-zheen
        english: Are these wooden drawers original?
        responses:
          - target: Ils sont très anciens, oui.
            pronunciation: eel sohn treh zahn-syan, wee
            meaning: They’re very old, yes.
          - target: Oui, et on s’en sert tous les jours.
            pronunciation: wee, ay ohn sahn sehr too lay zhoor
            meaning: Yes, and we use them every day.
  marche-aux-poissons:
    name: Marché aux poissons du Vieux-Port
    englishName: Old Port Fish Market
    scenario: market
    position: [43.295, 5.374]
    matchRadiusM: 60
    note: >-
      Fishing boats sell their catch on the quay each morning. The number of stalls depends on the weather. Ask “Qu’est-ce que vous avez
      pêché ?” and point rather than handle, as some rockfish sting. Check before photographing a seller.
    phrases:
      soup:
        target: Vous avez des poissons de roche pour la soupe ?
        pronunciation: voo zah-vay day pwah-sohn duh rosh poor lah soop
        english: Do you have rockfish for soup?
        responses:
          - target: Oui, je vous mets un kilo ?
            pronunciation: wee, zhuh voo meh an kee-loh
            meaning: Yes, shall I give you a kilo?
          - target: Non, avec le mistral, on n’a rien pris.
            pronunciation: nohn, ah-vehk luh mees-trahl, ohn nah ryan pree
            meaning: No, we caught nothing with this wind.
      rascasse:
        target: Le rouge, là, c’est une rascasse ?
        pronunciation: luh roozh, lah, seh tewn rahs-kahs
        english: Is that red one a scorpion fish?
        responses:
          - target: Oui, ne touchez pas, ça pique.
            pronunciation: wee, nuh too-shay pah, sah peek
            meaning: Yes, don’t touch, it stings.
          - target: Non, c’est un rouget.
            pronunciation: nohn, seh tan roo-zheh
            meaning: No, it’s a red mullet.
      boat:
        target: C’est pêché avec le bateau derrière vous ?
        pronunciation: seh peh-shay ah-vehk luh bah-toh deh-ryehr voo
        english: Was it caught from the boat behind you?
        responses:
          - target: Oui, ce matin, au Frioul.
            pronunciation: wee, suh mah-tan, oh free-yool
            meaning: Yes, this morning, off Frioul.
          - target: Regardez, ça bouge encore !
            pronunciation: ruh-gahr-day, sah boozh ahn-kor
            meaning: Look, it’s still moving!
      lucie:
        isSmallTalk: true
        target: C’est quoi, l’œil de sainte Lucie ?
        pronunciation: seh kwah, luhy duh sant lew-see
        english: What is a Saint Lucy’s eye?
        responses:
          - target: Un coquillage porte-bonheur.
            pronunciation: an koh-kee-yahzh port boh-nuhr
            meaning: A lucky shell.
          - target: Ça se garde dans le porte-monnaie.
            pronunciation: sah suh gahrd dahn luh port moh-neh
            meaning: You keep it in your purse.
  saint-charles:
    name: Gare de Marseille Saint-Charles
    scenario: train_station
    position: [43.303, 5.381]
    matchRadiusM: 220
    note: >-
      The station stands at the top of a monumental staircase, with the coach station under the same roof. Ask for “la gare routière” if you
      want the airport or Aix coach. With luggage, take the metro to “Vieux-Port” rather than carrying it down the steps.
    phrases:
      airport:
        target: La navette pour Marignane part d’où ?
        pronunciation: lah nah-veht poor mah-ree-nyahnn pahr doo
        english: Where does the airport shuttle leave from?
        responses:
          - target: De la gare routière, au bout du hall.
            pronunciation: duh lah gahr roo-tyehr, oh boo dew ohl
            meaning: The coach station, at the end of the hall.
          - target: Là-bas, prenez le billet avant.
            pronunciation: lah bah, pruh-nay luh bee-yeh ah-vahn
            meaning: Over there. Buy your ticket first.
      cassis:
        target: La gare de Cassis est loin du port ?
        pronunciation: lah gahr duh kah-see eh lwan dew por
        english: Is Cassis station far from the harbour?
        responses:
          - target: Trois kilomètres, il y a un bus.
            pronunciation: trwah kee-loh-mehtr, eel yah an bews
            meaning: Three kilometres, and there’s a bus.
          - target: Oui, mais à l’aller, ça descend.
            pronunciation: wee, meh ah lah-lay, sah day-sahn
            meaning: Yes, but it’s downhill going.
      blue-coast:
        target: Je voudrais prendre le train de la Côte Bleue.
        pronunciation: zhuh voo-dreh prahndr luh tran duh lah koht bluh
        english: I’d like to take the Côte Bleue train.
        responses:
          - target: Direction Miramas, par Carry.
            pronunciation: dee-rehk-syohn mee-rah-mahs, pahr kah-ree
            meaning: Towards Miramas, via Carry.
          - target: Asseyez-vous à gauche pour la vue.
            pronunciation: ah-say-yay voo ah gohsh poor lah vew
            meaning: Sit on the left for the view.
      stairs:
        target: Le grand escalier mène vers la Canebière ?
        pronunciation: luh grahn tehs-kah-lyay mehn vehr lah kahnn-byehr
        english: Do the big steps lead towards the Canebière?
        responses:
          - target: Oui, puis tout droit.
            pronunciation: wee, pwee too drwah
            meaning: Yes, then straight on.
          - target: Oui, mais avec des bagages, prenez le métro.
            pronunciation: wee, meh ah-vehk day bah-gahzh, pruh-nay luh may-troh
            meaning: Yes, but with luggage take the metro.
  catalans:
    name: Plage des Catalans
    scenario: beach
    position: [43.2905, 5.3553]
    matchRadiusM: 100
    note: >-
      The nearest sandy beach to the Old Port is small and fills early. Leave valuables behind or use a locker.
    phrases:
      lockers:
        target: La consigne des Catalans est ouverte ?
        pronunciation: lah kohn-seeny day kah-tah-lahn eh too-vehrt
        english: Is the Catalans left-luggage hut open?
        responses:
          - target: Oui, tout l’été.
            pronunciation: wee, too lay-tay
            meaning: Yes, all summer.
          - target: Elle est pleine, repassez.
            pronunciation: ehl eh plehn, ruh-pah-say
            meaning: It’s full, come back later.
      volleyball:
        target: Les terrains de volley sont pour tout le monde ?
        pronunciation: lay teh-ran duh voh-leh sohn poor too luh mohnd
        english: Are the volleyball courts for everyone?
        responses:
          - target: Non, c’est le club.
            pronunciation: nohn, seh luh kluhb
            meaning: No, they belong to the club.
          - target: Demandez-leur, il manque un joueur.
            pronunciation: duh-mahn-day luhr, eel mahnk an zhoo-uhr
            meaning: Ask them, they’re a player short.
      corniche:
        answerInput: number
        target: Quel bus longe la Corniche ?
        pronunciation: kehl bews lohnzh lah kor-neesh
        english: Which bus runs along the Corniche?
        responses:
          - target: Le quatre-vingt-trois.
            pronunciation: luh kah-truh-van-trwah
            meaning: The eighty-three.
          - target: Celui-là, mais il est bondé.
            pronunciation: suh-lwee lah, meh eel eh bohn-day
            meaning: That one, but it’s packed.
      mistral:
        isSmallTalk: true
        target: Pourquoi l’eau est glacée en plein été ?
        pronunciation: poor-kwah loh eh glah-say ahn pleh nay-tay
        english: Why is the water freezing in midsummer?
        responses:
          - target: C’est le mistral d’hier.
            pronunciation: seh luh mees-trahl dyehr
            meaning: It’s yesterday’s mistral.
          - target: Le vent chasse l’eau chaude.
            pronunciation: luh vahn shahs loh shohd
            meaning: The wind drives the warm water out.
  provence-airport:
    name: Aéroport Marseille Provence
    englishName: Marseille Airport
    scenario: airport
    position: [43.441, 5.222]
    matchRadiusM: 1400
    note: >-
      Locals call the airport “Marignane”. Coaches run to both Marseille and Aix, so check the front before boarding.
    phrases:
      saint-charles:
        target: Ce car va bien à Saint-Charles ?
        pronunciation: suh kahr vah byan nah san shahrl
        english: Is this the coach for Saint-Charles?
        responses:
          - target: Oui, sans arrêt.
            pronunciation: wee, sahn zah-reh
            meaning: Yes, non-stop.
          - target: Non, celui-ci va à Aix.
            pronunciation: nohn, suh-lwee see vah ah ehks
            meaning: No, this one goes to Aix.
      vitrolles:
        target: Comment rejoindre la gare de Vitrolles ?
        pronunciation: koh-mahn ruh-zhwandr lah gahr duh vee-trol
        english: How do I get to Vitrolles station?
        responses:
          - target: En bus, c’est à cinq minutes.
            pronunciation: ahn bews, seh tah sank mee-newt
            meaning: By bus, it’s five minutes.
          - target: La navette part devant le terminal.
            pronunciation: lah nah-veht pahr duh-vahn luh tehr-mee-nahl
            meaning: The shuttle leaves outside the terminal.
      cruise:
        target: Je dois aller au terminal des croisières.
        pronunciation: zhuh dwah ah-lay oh tehr-mee-nahl day krwah-zyehr
        english: I need to get to the cruise terminal.
        responses:
          - target: Le plus simple, c’est le taxi.
            pronunciation: luh plew sanpl, seh luh tahk-see
            meaning: A taxi is simplest.
          - target: Votre compagnie a peut-être un car.
            pronunciation: votr kohn-pah-nyee ah puh-tehtr an kahr
            meaning: Your cruise line may have a coach.
      boules:
        target: Mes boules de pétanque peuvent aller en cabine ?
        pronunciation: may bool duh pay-tahnk puhv ah-lay ahn kah-been
        english: Can my pétanque boules go in the cabin?
        responses:
          - target: Non, en soute uniquement.
            pronunciation: nohn, ahn soot ew-neek-mahn
            meaning: No, in the hold only.
          - target: Il faut les enregistrer.
            pronunciation: eel foh lay zahn-ruh-zhees-tray
            meaning: You have to check them in.
