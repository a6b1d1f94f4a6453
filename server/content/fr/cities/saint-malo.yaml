name: Saint-Malo
countryCode: FR
position: [48.6493, -2.0257]
radiusKm: 8
venues:
  fort-national:
    name: Fort National
    kind: Fortress
    scenario: museum
    position: [48.6547, -2.0233]
    matchRadiusM: 90
    note: >-
      Vauban’s fort stands on a rock that you can walk to only at low tide. It is open when the French flag is flying. Ask “La mer remonte à
      quelle heure ?” before you go in, and leave when told, as the tide comes in very fast.
    phrases:
      back:
        answerInput: time
        target: Jusqu’à quand peut-on revenir à pied sec ?
        pronunciation: zhews-kah kahn puh tohn ruh-vuh-neer ah pyay sehk
        english: Until when can we walk back without getting wet?
        responses:
          - target: Encore une heure, pas plus.
            pronunciation: ahn-kor ewn uhr, pah plews
            meaning: Another hour, no more.
          - target: Partez dès qu’on vous le dit.
            pronunciation: pahr-tay deh kohn voo luh dee
            meaning: Leave as soon as we tell you.
      flag:
        target: Le drapeau est hissé, on peut visiter ?
        pronunciation: luh drah-poh eh ee-say, ohn puh vee-zee-tay
        english: The flag is up. Can we visit?
        responses:
          - target: Oui, la visite va commencer.
            pronunciation: wee, lah vee-zeet vah koh-mahn-say
            meaning: Yes, the tour is about to start.
          - target: C’est la dernière avant la marée.
            pronunciation: seh lah dehr-nyehr ah-vahn lah mah-ray
            meaning: It’s the last one before the tide.
      english:
        isSmallTalk: true
        target: Ce fort servait à se défendre contre les Anglais ?
        pronunciation: suh for sehr-veh ah suh day-fahndr kohntr lay zahn-gleh
        english: Was this fort a defence against the English?
        responses:
          - target: Oui, sans rancune !
            pronunciation: wee, sahn rahn-kewn
            meaning: Yes, no hard feelings!
          - target: Oui, et contre les Hollandais.
            pronunciation: wee, ay kohntr lay oh-lahn-deh
            meaning: Yes, and against the Dutch.
      hostages:
        isSmallTalk: true
        target: Que s’est-il passé au fort en quarante-quatre ?
        pronunciation: kuh seh teel pah-say oh for ahn kah-rahnt-kahtr
        english: What happened at the fort in 1944?
        responses:
          - target: Des habitants y ont été enfermés.
            pronunciation: day zah-bee-tahn ee ohn tay-tay ahn-fehr-may
            meaning: Townspeople were locked up here.
          - target: Dix-huit otages sont morts sous les obus.
            pronunciation: deez-weet oh-tahzh sohn mor soo lay zoh-bew
            meaning: Eighteen hostages died in the shelling.
      surcouf:
        isSmallTalk: true
        target: Surcouf s’est battu en duel ici ?
        pronunciation: sewr-koof seh bah-tew ahn dew-ehl ee-see
        english: Did Surcouf fight a duel here?
        responses:
          - target: Contre douze officiers, dit la légende.
            pronunciation: kohntr dooz oh-fee-syay, dee lah lay-zhahnd
            meaning: Against twelve officers, legend says.
          - target: Il aurait gardé le dernier comme témoin.
            pronunciation: eel oh-reh gahr-day luh dehr-nyay kom tay-mwan
            meaning: He supposedly spared the last as a witness.
  cathedrale:
    name: Cathédrale Saint-Vincent
    englishName: Saint-Malo Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [48.6495, -2.0255]
    matchRadiusM: 50
    note: >-
      The cathedral, like most of the walled town, was rebuilt after 1944. The explorer Jacques Cartier is buried here. Ask for “la tombe de
      Cartier”, mind the steps between nave and choir, and cover up if you have come from the beach.
    phrases:
      cartier:
        target: Où est la tombe de Jacques Cartier ?
        pronunciation: oo eh lah tohnb duh zhahk kahr-tyay
        english: Where is Jacques Cartier’s tomb?
        responses:
          - target: Dans une chapelle, côté nord.
            pronunciation: dahn zewn shah-pehl, koh-tay nor
            meaning: In a chapel on the north side.
          - target: À gauche du chœur.
            pronunciation: ah gohsh dew kuhr
            meaning: To the left of the choir.
      canada:
        isSmallTalk: true
        target: Cette plaque au sol parle du Canada ?
        pronunciation: seht plahk oh sol pahrl dew kah-nah-dah
        english: Is this floor plaque about Canada?
        responses:
          - target: Oui, Cartier s’est agenouillé là.
            pronunciation: wee, kahr-tyay seh tahzh-noo-yay lah
            meaning: Yes, Cartier knelt there.
          - target: Oui, il a été béni ici avant de partir.
            pronunciation: wee, eel ah ay-tay bay-nee ee-see ah-vahn duh pahr-teer
            meaning: Yes, he was blessed here before sailing.
      glass:
        isSmallTalk: true
        target: Les vitraux datent d’après la guerre ?
        pronunciation: lay vee-troh daht dah-preh lah gehr
        english: Is the stained glass post-war?
        responses:
          - target: Oui, tout avait été soufflé.
            pronunciation: wee, too tah-veh tay-tay soo-flay
            meaning: Yes, it had all been blown out.
          - target: Oui, venez le matin pour la rosace.
            pronunciation: wee, vuh-nay luh mah-tan poor lah roh-zahs
            meaning: Yes, come in the morning for the rose window.
      steps:
        isSmallTalk: true
        target: Pourquoi on descend pour aller au chœur ?
        pronunciation: poor-kwah ohn day-sahn poor ah-lay oh kuhr
        english: Why do you go down to reach the choir?
        responses:
          - target: L’église suit la pente du rocher.
            pronunciation: lay-gleez swee lah pahnt dew roh-shay
            meaning: The church follows the slope of the rock.
          - target: C’est le terrain, attention aux marches.
            pronunciation: seh luh teh-ran, ah-tahn-syohn oh mahrsh
            meaning: It’s the lie of the land. Mind the steps.
  demeure-de-corsaire:
    name: Demeure de Corsaire
    scenario: museum
    position: [48.647, -2.0235]
    matchRadiusM: 40
    note: >-
      This shipowner’s mansion of 1725 survived the war. Visits are guided and go down to cellars below sea level. Ask at the door for the
      next tour and an English text. Say “corsaire”, never “pirate”: the town is proud of the difference.
    phrases:
      next-tour:
        answerInput: time
        target: À quelle heure part la prochaine visite de la demeure ?
        pronunciation: ah kehl uhr pahr lah proh-shehn vee-zeet duh lah duh-muhr
        english: When does the next tour of the mansion start?
        responses:
          - target: À quinze heures, attendez dans la cour.
            pronunciation: ah kanz uhr, ah-tahn-day dahn lah koor
            meaning: At three. Wait in the courtyard.
          - target: La dernière vient de partir.
            pronunciation: lah dehr-nyehr vyan duh pahr-teer
            meaning: The last one has just left.
      secret:
        target: On passe par les escaliers secrets ?
        pronunciation: ohn pahs pahr lay zehs-kah-lyay suh-kreh
        english: Do we use the secret staircases?
        responses:
          - target: Oui, ils sont étroits.
            pronunciation: wee, eel sohn tay-trwah
            meaning: Yes, they’re narrow.
          - target: On vous en montre un.
            pronunciation: ohn voo zahn mohntr an
            meaning: We show you one.
      pirate:
        isSmallTalk: true
        target: Quelle différence entre corsaire et pirate ?
        pronunciation: kehl dee-fay-rahns ahntr kor-sehr ay pee-raht
        english: What’s the difference between a privateer and a pirate?
        responses:
          - target: Le corsaire avait la permission du roi.
            pronunciation: luh kor-sehr ah-veh lah pehr-mee-syohn dew rwah
            meaning: A privateer had the king’s permission.
          - target: La lettre de marque ! Sans elle, on était pendu.
            pronunciation: lah lehtr duh mahrk, sahn zehl, ohn nay-teh pahn-dew
            meaning: The letter of marque! Without it you were hanged.
      cellars:
        isSmallTalk: true
        target: Que stockait-on dans ces caves ?
        pronunciation: kuh stoh-keh tohn dahn say kahv
        english: What was stored in these cellars?
        responses:
          - target: Des épices, du café, des étoffes.
            pronunciation: day zay-pees, dew kah-fay, day zay-tof
            meaning: Spices, coffee and cloth.
          - target: Tout ce qui venait des Indes.
            pronunciation: too suh kee vuh-neh day zand
            meaning: Everything that came from the Indies.
      survived:
        isSmallTalk: true
        target: Comment la maison a échappé aux bombes ?
        pronunciation: koh-mahn lah meh-zohn ah ay-shah-pay oh bohnb
        english: How did the house escape the bombs?
        responses:
          - target: Le feu s’est arrêté avant.
            pronunciation: luh fuh seh tah-reh-tay ah-vahn
            meaning: The fire stopped short of it.
          - target: Par chance, comme quelques voisines.
            pronunciation: pahr shahns, kom kehl-kuh vwah-zeen
            meaning: By luck, like a few of its neighbours.
  aquarium:
    name: Grand Aquarium
    kind: Aquarium
    scenario: attraction
    position: [48.62, -1.994]
    matchRadiusM: 110
    note: >-
      The aquarium is on the southern edge of town and is busiest when it rains. Book ahead on wet days, and ask an attendant before
      touching any animal.
    phrases:
      submarine:
        target: Le petit sous-marin est compris ?
        pronunciation: luh puh-tee soo-mah-ran eh kohn-pree
        english: Is the little submarine ride included?
        responses:
          - target: Oui, en fin de parcours.
            pronunciation: wee, ahn fan duh pahr-koor
            meaning: Yes, at the end of the route.
          - target: Oui, mais il est en révision.
            pronunciation: wee, meh eel eh tahn ray-vee-zyohn
            meaning: Yes, but it’s being serviced.
      ring:
        target: Où est l’anneau des requins ?
        pronunciation: oo eh lah-noh day ruh-kan
        english: Where’s the ring-shaped shark tank?
        responses:
          - target: Après la salle tropicale.
            pronunciation: ah-preh lah sahl troh-pee-kahl
            meaning: After the tropical room.
          - target: Plus loin, on s’assoit au milieu.
            pronunciation: plew lwan, ohn sah-swah oh mee-lyuh
            meaning: Further on. You sit in the middle.
      touch:
        target: Les enfants peuvent toucher les étoiles de mer ?
        pronunciation: lay zahn-fahn puhv too-shay lay zay-twahl duh mehr
        english: Can the children touch the starfish?
        responses:
          - target: Demandez à l’animateur du bassin.
            pronunciation: duh-mahn-day ah lah-nee-mah-tuhr dew bah-san
            meaning: Ask the attendant at the pool.
          - target: Sans les sortir de l’eau.
            pronunciation: sahn lay sor-teer duh loh
            meaning: Without taking them out of the water.
      bus:
        answerInput: number
        target: Quel bus ramène aux remparts ?
        pronunciation: kehl bews rah-mehn oh rahn-pahr
        english: Which bus goes back to the ramparts?
        responses:
          - target: Celui marqué Intra-Muros.
            pronunciation: suh-lwee mahr-kay an-trah mew-rohs
            meaning: The one marked Intra-Muros.
          - target: L’arrêt est devant le parking.
            pronunciation: lah-reh eh duh-vahn luh pahr-keeng
            meaning: The stop is in front of the car park.
  bordier:
    name: La Maison du Beurre Bordier
    scenario: fromagerie
    position: [48.6478, -2.0262]
    matchRadiusM: 35
    note: >-
      Bordier’s butter is kneaded on a wooden table and patted into shape with paddles. The shop on Rue de l’Orme sells cheese as well. Ask
      for “doux” if you want it unsalted or “demi-sel” for salted, and say how long it will be out of a fridge.
    phrases:
      seaweed:
        target: Une plaquette de beurre aux algues.
        pronunciation: ewn plah-keht duh buhr oh zahlg
        english: A pat of seaweed butter.
        responses:
          - target: Parfait avec des huîtres.
            pronunciation: pahr-feh ah-vehk day zweetr
            meaning: Perfect with oysters.
          - target: Essayez aussi celui au sel fumé.
            pronunciation: ay-say-yay oh-see suh-lwee oh sehl few-may
            meaning: Try the smoked salt one too.
      paddles:
        target: Vous façonnez le beurre devant nous ?
        pronunciation: voo fah-soh-nay luh buhr duh-vahn noo
        english: Do you pat the butter into shape in front of us?
        responses:
          - target: Oui, dites-moi le poids.
            pronunciation: wee, deet mwah luh pwah
            meaning: Yes, tell me the weight.
          - target: Le nature, oui. Les autres sont prêts.
            pronunciation: luh nah-tewr, wee, lay zohtr sohn preh
            meaning: The plain, yes. The others are ready-made.
      freeze:
        target: Ce beurre se congèle ?
        pronunciation: suh buhr suh kohn-zhehl
        english: Can this butter be frozen?
        responses:
          - target: Oui, mais il est meilleur frais.
            pronunciation: wee, meh eel eh meh-yuhr freh
            meaning: Yes, but it’s better fresh.
          - target: Oui, bien emballé.
            pronunciation: wee, byan nahn-bah-lay
            meaning: Yes, if it’s well wrapped.
      yellow:
        isSmallTalk: true
        target: Pourquoi il est plus jaune en été ?
        pronunciation: poor-kwah eel eh plew zhohnn ahn nay-tay
        english: Why is it yellower in summer?
        responses:
          - target: Les vaches sont à l’herbe.
            pronunciation: lay vahsh sohn tah lehrb
            meaning: The cows are out on grass.
          - target: C’est le carotène des prairies.
            pronunciation: seh luh kah-roh-tehn day preh-ree
            meaning: It’s the carotene in the pasture.
  la-java:
    name: La Java
    scenario: bar
    position: [48.6503, -2.0237]
    matchRadiusM: 30
    note: >-
      Hundreds of dolls watch over this eccentric café, which has swings for bar stools. Its full name runs to a whole sentence, but “la
      Java” will do. Ask for “une bolée de cidre”, check before photographing the dolls, and go gently on the swings.
    phrases:
      cider:
        target: Une bolée de cidre breton.
        pronunciation: ewn boh-lay duh seedr bruh-tohn
        english: A cup of Breton cider.
        responses:
          - target: Doux ou brut ?
            pronunciation: doo oo brewt
            meaning: Sweet or dry?
          - target: Ou un kir breton, avec du cassis ?
            pronunciation: oo an keer bruh-tohn, ah-vehk dew kah-sees
            meaning: Or a Breton kir, with blackcurrant?
      swings:
        target: On peut prendre un verre sur les balançoires ?
        pronunciation: ohn puh prahndr an vehr sewr lay bah-lahn-swahr
        english: Can we have a drink on the swings?
        responses:
          - target: Oui, sans trop d’élan !
            pronunciation: wee, sahn troh day-lahn
            meaning: Yes, but don’t swing too high!
          - target: Dès qu’il y en a une de libre.
            pronunciation: deh keel yahn nah ewn duh leebr
            meaning: As soon as one is free.
      confessional:
        target: Les toilettes sont dans le confessionnal ?
        pronunciation: lay twah-leht sohn dahn luh kohn-feh-syoh-nahl
        english: Are the toilets in the confessional?
        responses:
          - target: Oui, entrez sans crainte.
            pronunciation: wee, ahn-tray sahn krant
            meaning: Yes, go in, don’t be afraid.
          - target: Oui, c’est bien la porte.
            pronunciation: wee, seh byan lah port
            meaning: Yes, that really is the door.
      dolls:
        isSmallTalk: true
        target: Vous avez combien de poupées ?
        pronunciation: voo zah-vay kohn-byan duh poo-pay
        english: How many dolls do you have?
        responses:
          - target: Des milliers, on ne compte plus.
            pronunciation: day mee-lyay, ohn nuh kohnt plew
            meaning: Thousands. We’ve lost count.
          - target: Essayez de les compter !
            pronunciation: ay-say-yay duh lay kohn-tay
            meaning: Try counting them!
  bon-secours:
    name: Plage de Bon-Secours
    scenario: beach
    position: [48.6495, -2.0305]
    matchRadiusM: 120
    note: >-
      This beach below the ramparts has a sea-water pool that the tide refills. The causeway to Grand Bé island floods fast, so check the
      times.
    phrases:
      grand-be:
        target: On a le temps d’aller à la tombe de Chateaubriand ?
        pronunciation: ohn nah luh tahn dah-lay ah lah tohnb duh shah-toh-bree-yahn
        english: Is there time to walk out to Chateaubriand’s grave?
        responses:
          - target: Oui, la mer est basse.
            pronunciation: wee, lah mehr eh bahs
            meaning: Yes, it’s low tide.
          - target: Non, vous resteriez bloqués six heures.
            pronunciation: nohn, voo rehs-tuh-ryay bloh-kay see zuhr
            meaning: No, you’d be stranded for six hours.
      pool:
        answerInput: time
        target: La piscine de mer est découverte à quelle heure ?
        pronunciation: lah pee-seen duh mehr eh day-koo-vehrt ah kehl uhr
        english: When is the sea pool uncovered?
        responses:
          - target: Dans deux heures, ça descend.
            pronunciation: dahn duh zuhr, sah day-sahn
            meaning: In two hours, the tide’s going out.
          - target: Maintenant, profitez-en.
            pronunciation: mant-nahn, proh-fee-tay zahn
            meaning: Now, so make the most of it.
      diving:
        target: Il y a assez d’eau sous le plongeoir ?
        pronunciation: eel yah ah-say doh soo luh plohn-zhwahr
        english: Is there enough water under the diving board?
        responses:
          - target: Demandez aux sauveteurs avant de sauter.
            pronunciation: duh-mahn-day oh sohv-tuhr ah-vahn duh soh-tay
            meaning: Ask the lifeguards before you jump.
          - target: Non, le bassin est en vidange.
            pronunciation: nohn, luh bah-san eh tahn vee-dahnzh
            meaning: No, the pool is being drained.
      horn:
        target: Pourquoi cet homme souffle dans une corne ?
        pronunciation: poor-kwah seht om soofl dahn zewn korn
        english: Why is that man blowing a horn?
        responses:
          - target: La mer monte, il faut quitter l’île.
            pronunciation: lah mehr mohnt, eel foh kee-tay leel
            meaning: The tide’s rising and people must leave the island.
          - target: C’est le sonneur, revenez tout de suite.
            pronunciation: seh luh soh-nuhr, ruh-vuh-nay toot sweet
            meaning: He’s the tide warden. Come back at once.
  sillon:
    name: Plage du Sillon
    scenario: beach
    position: [48.656, -2.005]
    matchRadiusM: 600
    note: >-
      Three kilometres of sand run east from the walled town. At the highest tides, waves break over the sea wall and can knock people down.
      Ask “La marée haute est à quelle heure ?” before settling down, and stay behind any barriers on the promenade.
    phrases:
      high-tide:
        target: Il restera du sable à marée haute ?
        pronunciation: eel rehs-tuh-rah dew sahbl ah mah-ray oht
        english: Will there be any sand left at high tide?
        responses:
          - target: Non, remontez avant.
            pronunciation: nohn, ruh-mohn-tay ah-vahn
            meaning: No, come up before then.
          - target: Une petite bande, vers Rochebonne.
            pronunciation: ewn puh-teet bahnd, vehr rosh-bon
            meaning: A narrow strip, towards Rochebonne.
      coefficient:
        target: Quel est le coefficient de marée aujourd’hui ?
        pronunciation: kehl eh luh koh-ay-fee-syahn duh mah-ray oh-zhoor-dwee
        english: How big is today’s tide?
        responses:
          - target: Cent dix, éloignez-vous de la digue.
            pronunciation: sahn dees, ay-lwah-nyay voo duh lah deeg
            meaning: A hundred and ten. Keep away from the sea wall.
          - target: Cinquante, c’est tranquille.
            pronunciation: san-kahnt, seh trahn-keel
            meaning: Fifty, so it’s calm.
      sand-yacht:
        target: Où peut-on essayer le char à voile ?
        pronunciation: oo puh tohn ay-say-yay luh shahr ah vwahl
        english: Where can we try sand yachting?
        responses:
          - target: À l’école de voile, à marée basse.
            pronunciation: ah lay-kol duh vwahl, ah mah-ray bahs
            meaning: At the sailing school, at low tide.
          - target: Pas aujourd’hui, il n’y a pas de vent.
            pronunciation: pah oh-zhoor-dwee, eel nyah pah duh vahn
            meaning: Not today, there’s no wind.
      trunks:
        isSmallTalk: true
        target: À quoi servent ces troncs plantés dans le sable ?
        pronunciation: ah kwah sehrv say trohn plahn-tay dahn luh sahbl
        english: What are these tree trunks in the sand for?
        responses:
          - target: Ce sont des brise-lames.
            pronunciation: suh sohn day breez lahm
            meaning: They’re breakwaters.
          - target: Ils protègent la digue.
            pronunciation: eel proh-tehzh lah deeg
            meaning: They protect the sea wall.
  gare:
    name: Gare de Saint-Malo
    englishName: Saint-Malo Station
    scenario: train_station
    position: [48.6467, -2.004]
    matchRadiusM: 130
    note: >-
      The terminus is a twenty-minute walk from the walled town, signed “Intra-Muros”. Buses leave from the forecourt. Ask the driver “Vous
      allez à Intra-Muros ?”. For Mont-Saint-Michel, check the return connection at the desk before you buy.
    phrases:
      walls:
        target: Intra-Muros, c’est tout droit par les bassins ?
        pronunciation: an-trah mew-rohs, seh too drwah pahr lay bah-san
        english: Is the walled town straight on past the docks?
        responses:
          - target: Oui, visez le clocher.
            pronunciation: wee, vee-zay luh kloh-shay
            meaning: Yes, aim for the spire.
          - target: Oui, ou cinq minutes de bus.
            pronunciation: wee, oo sank mee-newt duh bews
            meaning: Yes, or five minutes by bus.
      ferry:
        target: Comment rejoindre le ferry pour Portsmouth ?
        pronunciation: koh-mahn ruh-zhwandr luh feh-ree poor ports-moos
        english: How do I get to the Portsmouth ferry?
        responses:
          - target: C’est le terminal du Naye.
            pronunciation: seh luh tehr-mee-nahl dew neh
            meaning: It’s the Naye terminal.
          - target: En taxi, c’est le plus sûr.
            pronunciation: ahn tahk-see, seh luh plew sewr
            meaning: A taxi is the surest way.
      cancale:
        target: Il y a un bus pour aller manger des huîtres à Cancale ?
        pronunciation: eel yah an bews poor ah-lay mahn-zhay day zweetr ah kahn-kahl
        english: Is there a bus to Cancale for the oysters?
        responses:
          - target: Oui, sur le parvis.
            pronunciation: wee, sewr luh pahr-vee
            meaning: Yes, from the forecourt.
          - target: Oui, puis descendez au port.
            pronunciation: wee, pwee day-sahn-day oh por
            meaning: Yes, then go down to the harbour.
      mont:
        target: Pour le Mont-Saint-Michel, je change à Dol ?
        pronunciation: poor luh mohn san mee-shehl, zhuh shahnzh ah dol
        english: For Mont-Saint-Michel, do I change at Dol?
        responses:
          - target: Oui, pour Pontorson, puis la navette.
            pronunciation: wee, poor pohn-tor-sohn, pwee lah nah-veht
            meaning: Yes, for Pontorson, then the shuttle.
          - target: En saison, il y a un car direct.
            pronunciation: ahn seh-zohn, eel yah an kahr dee-rehkt
            meaning: In season there’s a direct coach.
