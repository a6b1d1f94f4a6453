name: Reims
countryCode: FR
position: [49.2583, 4.0317]
radiusKm: 8
venues:
  cathedrale:
    name: Cathédrale Notre-Dame de Reims
    englishName: Reims Cathedral
    kind: Cathedral
    scenario: place_of_worship
    position: [49.2538, 4.034]
    matchRadiusM: 90
    note: >-
      The kings of France were crowned here. The city’s name is pronounced roughly “rance”, through the nose. Look for “l’Ange au sourire”,
      the Smiling Angel, by the left doorway, and leave the walk to Chagall’s windows until any Mass is over.
    phrases:
      tower-tickets:
        target: Où prend-on les billets pour les tours de la cathédrale ?
        pronunciation: oo prahn tohn lay bee-yeh poor lay toor duh lah kah-tay-drahl
        english: Where do we get tickets for the cathedral towers?
        responses:
          - target: Réservez en ligne, les places sont limitées.
            pronunciation: ray-zehr-vay ahn leeny, lay plahs sohn lee-mee-tay
            meaning: Book online. Places are limited.
          - target: Il n’y a pas de montée aujourd’hui.
            pronunciation: eel nyah pah duh mohn-tay oh-zhoor-dwee
            meaning: There’s no climb today.
      angel:
        target: Où est l’ange au sourire ?
        pronunciation: oo eh lahnzh oh soo-reer
        english: Where’s the Smiling Angel?
        responses:
          - target: Dehors, au portail de gauche.
            pronunciation: duh-or, oh por-tahy duh gohsh
            meaning: Outside, at the left-hand doorway.
          - target: Vous êtes passés dessous en entrant.
            pronunciation: voo zeht pah-say duh-soo ahn nahn-trahn
            meaning: You passed under him as you came in.
      chagall:
        target: Les vitraux de Chagall sont au fond ?
        pronunciation: lay vee-troh duh shah-gahl sohn toh fohn
        english: Are the Chagall windows at the far end?
        responses:
          - target: Oui, les bleus, dans l’axe.
            pronunciation: wee, lay bluh, dahn lahks
            meaning: Yes, the blue ones, straight ahead.
          - target: Oui, derrière le maître-autel.
            pronunciation: wee, deh-ryehr luh mehtr oh-tehl
            meaning: Yes, behind the high altar.
      lights:
        target: La façade est illuminée ce soir ?
        pronunciation: lah fah-sahd eh tee-lew-mee-nay suh swahr
        english: Is there a light show on the front tonight?
        responses:
          - target: Oui, quand il fera nuit.
            pronunciation: wee, kahn teel fuh-rah nwee
            meaning: Yes, once it’s dark.
          - target: Pas en cette saison, désolé.
            pronunciation: pah ahn seht seh-zohn, day-zoh-lay
            meaning: Not at this time of year, sorry.
      clovis:
        isSmallTalk: true
        target: Où Clovis a-t-il été baptisé ?
        pronunciation: oo kloh-vees ah teel ay-tay bah-tee-zay
        english: Where was Clovis baptised?
        responses:
          - target: Une dalle marque l’endroit, dans la nef.
            pronunciation: ewn dahl mahrk lahn-drwah, dahn lah nehf
            meaning: A slab marks the spot in the nave.
          - target: Ici, dans une église plus ancienne.
            pronunciation: ee-see, dahn zewn ay-gleez plew zahn-syehn
            meaning: Here, in an earlier church.
      champagne:
        isSmallTalk: true
        target: Il y a vraiment un vitrail du champagne ?
        pronunciation: eel yah vreh-mahn an vee-trahy dew shahn-pahny
        english: Is there really a champagne window?
        responses:
          - target: Oui, dans le transept sud.
            pronunciation: wee, dahn luh trahn-sehpt sewd
            meaning: Yes, in the south transept.
          - target: Oui, offert par les vignerons.
            pronunciation: wee, oh-fehr pahr lay vee-nyuh-rohn
            meaning: Yes, given by the growers.
  saint-remi:
    name: Basilique Saint-Remi
    englishName: Basilica of Saint-Remi
    kind: Basilica
    scenario: place_of_worship
    position: [49.2431, 4.0419]
    matchRadiusM: 80
    note: >-
      This long, dim Romanesque basilica holds the tomb of the bishop who baptised Clovis. Locals say “Saint-Remi” with no accent, like
      “ruh-mee”. Ask for “le tombeau”, leave room for those praying there, and go next door for the museum, which has its own ticket.
    phrases:
      museum:
        target: Le musée est dans l’abbaye voisine ?
        pronunciation: luh mew-zay eh dahn lah-bay-ee vwah-zeen
        english: Is the museum in the abbey next door?
        responses:
          - target: Oui, à droite en sortant.
            pronunciation: wee, ah drwaht ahn sor-tahn
            meaning: Yes, to the right as you leave.
          - target: Oui, avec les tapisseries du saint.
            pronunciation: wee, ah-vehk lay tah-pees-ree dew san
            meaning: Yes, with the tapestries of the saint.
      tomb:
        target: Le tombeau de saint Remi est dans le chœur ?
        pronunciation: luh tohn-boh duh san ruh-mee eh dahn luh kuhr
        english: Is Saint Remi’s tomb in the choir?
        responses:
          - target: Oui, derrière l’autel.
            pronunciation: wee, deh-ryehr loh-tehl
            meaning: Yes, behind the altar.
          - target: Oui, entouré de statues.
            pronunciation: wee, ahn-too-ray duh stah-tew
            meaning: Yes, surrounded by statues.
      crown:
        isSmallTalk: true
        target: Pourquoi ce lustre a tant de bougies ?
        pronunciation: poor-kwah suh lewstr ah tahn duh boo-zhee
        english: Why does this chandelier have so many candles?
        responses:
          - target: Une par année de la vie du saint.
            pronunciation: ewn pahr ah-nay duh lah vee dew san
            meaning: One for each year of the saint’s life.
          - target: Il y en a quatre-vingt-seize.
            pronunciation: eel yahn nah kah-truh-van-sehz
            meaning: There are ninety-six.
      oil:
        isSmallTalk: true
        target: C’est ici qu’on gardait la sainte ampoule ?
        pronunciation: seh tee-see kohn gahr-deh lah sant ahn-pool
        english: Was the holy coronation oil kept here?
        responses:
          - target: Oui, entre deux sacres.
            pronunciation: wee, ahntr duh sahkr
            meaning: Yes, between coronations.
          - target: Oui, jusqu’à la Révolution.
            pronunciation: wee, zhews-kah lah ray-voh-lew-syohn
            meaning: Yes, until the Revolution.
  pommery:
    name: Domaine Pommery
    scenario: winery
    position: [49.2428, 4.0535]
    matchRadiusM: 200
    note: >-
      A grand staircase leads down to Gallo-Roman chalk pits, where contemporary art is shown among the bottles. The cellars are cold all
      year. Say whether you booked “la visite guidée” or the self-guided one, keep your coat on and do not touch the racks.
    phrases:
      stairs:
        target: On peut éviter le grand escalier des caves ?
        pronunciation: ohn puh ay-vee-tay luh grahn tehs-kah-lyay day kahv
        english: Can we avoid the big staircase to the cellars?
        responses:
          - target: Oui, il y a un ascenseur sur demande.
            pronunciation: wee, eel yah an nah-sahn-suhr sewr duh-mahnd
            meaning: Yes, there’s a lift on request.
          - target: Prévenez le guide, il y a cent seize marches.
            pronunciation: prayv-nay luh geed, eel yah sahn sehz mahrsh
            meaning: Tell the guide. There are a hundred and sixteen steps.
      louise:
        target: La cuvée Louise est comprise dans la dégustation ?
        pronunciation: lah kew-vay lweez eh kohn-preez dahn lah day-gews-tah-syohn
        english: Is the Cuvée Louise included in the tasting?
        responses:
          - target: Seulement avec la formule prestige.
            pronunciation: suhl-mahn ah-vehk lah for-mewl prehs-teezh
            meaning: Only with the premium ticket.
          - target: Vous pouvez l’ajouter au bar.
            pronunciation: voo poo-vay lah-zhoo-tay oh bahr
            meaning: You can add it at the bar.
      brut:
        isSmallTalk: true
        target: Madame Pommery a inventé le brut ?
        pronunciation: mah-dahm pom-ree ah an-vahn-tay luh brewt
        english: Did Madame Pommery invent brut champagne?
        responses:
          - target: Elle l’a lancé, pour les Anglais.
            pronunciation: ehl lah lahn-say, poor lay zahn-gleh
            meaning: She launched it, for the English.
          - target: Avant elle, on le buvait très sucré.
            pronunciation: ah-vahn ehl, ohn luh bew-veh treh sew-kray
            meaning: Before her, it was drunk very sweet.
      galleries:
        isSmallTalk: true
        target: Pourquoi les galeries portent des noms de villes ?
        pronunciation: poor-kwah lay gahl-ree port day nohn duh veel
        english: Why are the tunnels named after cities?
        responses:
          - target: Une pour chaque marché conquis.
            pronunciation: ewn poor shahk mahr-shay kohn-kee
            meaning: One for each market won.
          - target: Ce sont nos clients. Cherchez Manchester !
            pronunciation: suh sohn noh klee-yahn, shehr-shay mahn-shehs-tehr
            meaning: They’re our customers. Look for Manchester!
  taittinger:
    name: Champagne Taittinger
    scenario: winery
    position: [49.2448, 4.0462]
    matchRadiusM: 90
    note: >-
      The cellars run through chalk pits and the crypts of a vanished abbey. Tours are booked by language, so arrive on time.
    phrases:
      comtes:
        target: Le Comtes de Champagne est un blanc de blancs ?
        pronunciation: luh kohnt duh shahn-pahny eh tan blahn duh blahn
        english: Is Comtes de Champagne a blanc de blancs?
        responses:
          - target: Oui, cent pour cent chardonnay.
            pronunciation: wee, sahn poor sahn shahr-doh-neh
            meaning: Yes, all Chardonnay.
          - target: Oui, et il existe en rosé.
            pronunciation: wee, ay eel ehg-zeest ahn roh-zay
            meaning: Yes, and there’s a rosé too.
      abbey:
        isSmallTalk: true
        target: Que reste-t-il de l’abbaye Saint-Nicaise ?
        pronunciation: kuh rehst teel duh lah-bay-ee san nee-kehz
        english: What’s left of Saint-Nicaise abbey?
        responses:
          - target: Seulement les caves des moines.
            pronunciation: suhl-mahn lay kahv day mwahnn
            meaning: Only the monks’ cellars.
          - target: Des escaliers qui ne mènent plus nulle part.
            pronunciation: day zehs-kah-lyay kee nuh mehn plew newl pahr
            meaning: Staircases that now lead nowhere.
      riddling:
        isSmallTalk: true
        target: Ces bouteilles sont encore remuées à la main ?
        pronunciation: say boo-tehy sohn tahn-kor ruh-mew-ay ah lah man
        english: Are these bottles still turned by hand?
        responses:
          - target: Celles-ci, oui.
            pronunciation: sehl see, wee
            meaning: These are.
          - target: Seulement les grandes cuvées.
            pronunciation: suhl-mahn lay grahnd kew-vay
            meaning: Only the top wines.
      graffiti:
        isSmallTalk: true
        target: Ces dessins dans la craie datent de la guerre ?
        pronunciation: say day-san dahn lah kreh daht duh lah gehr
        english: Do these carvings in the chalk date from the war?
        responses:
          - target: Oui, de quatorze-dix-huit.
            pronunciation: wee, duh kah-torz deez-weet
            meaning: Yes, from 1914 to 1918.
          - target: Oui, on s’abritait ici des obus.
            pronunciation: wee, ohn sah-bree-teh ee-see day zoh-bew
            meaning: Yes, people sheltered here from the shells.
  veuve-clicquot:
    name: Veuve Clicquot
    scenario: winery
    position: [49.24, 4.049]
    matchRadiusM: 110
    note: >-
      Visits to the widow Clicquot’s chalk cellars sell out well ahead. Bring a warm layer and flat shoes.
    phrases:
      grande-dame:
        target: Quel millésime de La Grande Dame servez-vous ?
        pronunciation: kehl mee-lay-zeem duh lah grahnd dahm sehr-vay voo
        english: Which vintage of La Grande Dame are you pouring?
        responses:
          - target: Le dernier sorti, je vous montre.
            pronunciation: luh dehr-nyay sor-tee, zhuh voo mohntr
            meaning: The latest release. I’ll show you.
          - target: Elle n’est pas dans cette visite.
            pronunciation: ehl neh pah dahn seht vee-zeet
            meaning: It isn’t part of this tour.
      widow:
        isSmallTalk: true
        answerInput: number
        target: À quel âge la veuve a-t-elle repris la maison ?
        pronunciation: ah kehl ahzh lah vuhv ah tehl ruh-pree lah meh-zohn
        english: How old was the widow when she took over?
        responses:
          - target: À vingt-sept ans.
            pronunciation: ah vant-seht ahn
            meaning: Twenty-seven.
          - target: Très jeune, à la mort de son mari.
            pronunciation: treh zhuhn, ah lah mor duh sohn mah-ree
            meaning: Very young, when her husband died.
      table:
        isSmallTalk: true
        target: Comment marchait sa table de remuage ?
        pronunciation: koh-mahn mahr-sheh sah tahbl duh ruh-mew-ahzh
        english: How did her riddling table work?
        responses:
          - target: Le dépôt glissait vers le goulot.
            pronunciation: luh day-poh glee-seh vehr luh goo-loh
            meaning: The sediment slid down to the neck.
          - target: On y piquait les bouteilles tête en bas.
            pronunciation: ohn nee pee-keh lay boo-tehy teht ahn bah
            meaning: Bottles were stuck in it upside down.
      label:
        isSmallTalk: true
        target: L’étiquette est jaune ou orange ?
        pronunciation: lay-tee-keht eh zhohnn oo oh-rahnzh
        english: Is the label yellow or orange?
        responses:
          - target: Ici, on dit jaune !
            pronunciation: ee-see, ohn dee zhohnn
            meaning: Here we say yellow!
          - target: Jaune, depuis le dix-neuvième siècle.
            pronunciation: zhohnn, duh-pwee luh deez-nuh-vyehm syehkl
            meaning: Yellow, since the nineteenth century.
  mumm:
    name: Champagne Mumm
    scenario: winery
    position: [49.2648, 4.038]
    matchRadiusM: 100
    note: >-
      The house with the red sash is within walking distance of the station. Say “moom”, and give your booking name and tour language at
      reception. Take a jumper for the cellars, and ask your guide about “la chapelle Foujita” across the street.
    phrases:
      demi-sec:
        target: Le demi-sec est plus sucré que le brut ?
        pronunciation: luh duh-mee sehk eh plew sew-kray kuh luh brewt
        english: Is demi-sec sweeter than brut?
        responses:
          - target: Oui, nettement.
            pronunciation: wee, neht-mahn
            meaning: Yes, much.
          - target: Oui, gardez-le pour le dessert.
            pronunciation: wee, gahr-day luh poor luh day-sehr
            meaning: Yes, save it for dessert.
      foujita:
        target: La chapelle Foujita est ouverte, en face ?
        pronunciation: lah shah-pehl foo-zhee-tah eh too-vehrt, ahn fahs
        english: Is the Foujita chapel opposite open?
        responses:
          - target: Oui, à la belle saison.
            pronunciation: wee, ah lah behl seh-zohn
            meaning: Yes, in the summer months.
          - target: Elle a ses propres horaires.
            pronunciation: ehl ah say propr zoh-rehr
            meaning: It keeps its own hours.
      ribbon:
        isSmallTalk: true
        target: Que représente le cordon rouge ?
        pronunciation: kuh ruh-pray-zahnt luh kor-dohn roozh
        english: What does the red sash stand for?
        responses:
          - target: La Légion d’honneur.
            pronunciation: lah lay-zhyohn doh-nuhr
            meaning: The Legion of Honour.
          - target: Un ruban offert aux meilleurs clients.
            pronunciation: an rew-bahn oh-fehr oh meh-yuhr klee-yahn
            meaning: A ribbon given to the best customers.
      length:
        isSmallTalk: true
        answerInput: number
        target: Vos caves font combien de kilomètres ?
        pronunciation: voh kahv fohn kohn-byan duh kee-loh-mehtr
        english: How many kilometres of cellars do you have?
        responses:
          - target: Environ vingt-cinq.
            pronunciation: ahn-vee-rohn vant-sank
            meaning: About twenty-five.
          - target: Assez pour se perdre, suivez-moi bien.
            pronunciation: ah-say poor suh pehrdr, swee-vay mwah byan
            meaning: Enough to get lost in, so stay close.
  fossier:
    name: Maison Fossier
    scenario: bakery
    position: [49.2553, 4.03]
    matchRadiusM: 45
    note: >-
      Fossier has baked the pink biscuits of Reims since the eighteenth century. Ask for “des biscuits roses”, and say “en boîte métal” if
      they must survive a suitcase. They are dry on purpose: dip one briefly in champagne or coffee.
    phrases:
      pink:
        target: Un paquet de biscuits roses, s’il vous plaît.
        pronunciation: an pah-keh duh bees-kwee rohz, seel voo pleh
        english: A packet of pink biscuits, please.
        responses:
          - target: Les classiques ou les minis ?
            pronunciation: lay klah-seek oo lay mee-nee
            meaning: The classic ones or the minis?
          - target: La boîte en métal vous tente ?
            pronunciation: lah bwaht ahn may-tahl voo tahnt
            meaning: Can I tempt you with the tin?
      colour:
        dietaryRestriction: vegetarian
        target: Le colorant rose est d’origine animale ?
        pronunciation: luh koh-loh-rahn rohz eh doh-ree-zheen ah-nee-mahl
        english: Is the pink colouring of animal origin?
        responses:
          - target: Oui, il vient de la cochenille.
            pronunciation: wee, eel vyan duh lah kosh-neey
            meaning: Yes, it comes from cochineal insects.
            suitability: unsuitable
          - target: C’est du carmin, tiré d’un insecte.
            pronunciation: seh dew kahr-man, tee-ray dan nan-sehkt
            meaning: It’s carmine, made from an insect.
            suitability: unsuitable
          - target: Je dois regarder sur le paquet.
            pronunciation: zhuh dwah ruh-gahr-day sewr luh pah-keh
            meaning: I need to look at the packet.
            suitability: unknown
      charlotte:
        answerInput: number
        target: Il en faut combien pour une charlotte ?
        pronunciation: eel ahn foh kohn-byan poor ewn shahr-lot
        english: How many do I need for a charlotte?
        responses:
          - target: Une trentaine.
            pronunciation: ewn trahn-tehn
            meaning: About thirty.
          - target: Un grand sachet, je vous donne la recette.
            pronunciation: an grahn sah-sheh, zhuh voo don lah ruh-seht
            meaning: One large bag. I’ll give you the recipe.
      dip:
        isSmallTalk: true
        target: On les trempe vraiment dans le champagne ?
        pronunciation: ohn lay trahnp vreh-mahn dahn luh shahn-pahny
        english: Do people really dip them in champagne?
        responses:
          - target: Oui, ils ne s’émiettent pas.
            pronunciation: wee, eel nuh say-myeht pah
            meaning: Yes, they don’t fall apart.
          - target: Oui, ou dans le café.
            pronunciation: wee, oo dahn luh kah-fay
            meaning: Yes, or in coffee.
  cafe-du-palais:
    name: Café du Palais
    scenario: restaurant
    position: [49.2548, 4.0312]
    matchRadiusM: 30
    note: >-
      The same family has run this cluttered, art-filled café since 1930. Champagne by the glass is an everyday order here. Ask for “une
      coupe”, and say at the door whether you are eating, since tables are kept for meals at lunchtime.
    phrases:
      ham:
        target: Une assiette de jambon de Reims.
        pronunciation: ewn ah-syeht duh zhahn-bohn duh rans
        english: A plate of Reims ham.
        responses:
          - target: Il est persillé, en gelée.
            pronunciation: eel eh pehr-see-yay, ahn zhuh-lay
            meaning: It’s pressed with parsley, in jelly.
          - target: Avec un peu de chaource ?
            pronunciation: ah-vehk an puh duh shah-oors
            meaning: With a little Chaource cheese?
      grower:
        target: Vous avez un champagne de vigneron à la coupe ?
        pronunciation: voo zah-vay an shahn-pahny duh vee-nyuh-rohn ah lah koop
        english: Do you have a grower’s champagne by the glass?
        responses:
          - target: Oui, de la Montagne de Reims.
            pronunciation: wee, duh lah mohn-tahny duh rans
            meaning: Yes, from the Montagne de Reims.
          - target: Brut ou rosé ?
            pronunciation: brewt oo roh-zay
            meaning: Brut or rosé?
      ratafia:
        target: C’est quoi, le ratafia champenois ?
        pronunciation: seh kwah, luh rah-tah-fyah shahn-puh-nwah
        english: What is Champagne ratafia?
        responses:
          - target: Du jus de raisin et de l’eau-de-vie.
            pronunciation: dew zhew duh reh-zan ay duh loh duh vee
            meaning: Grape juice and brandy.
          - target: Un apéritif doux, sans bulles.
            pronunciation: an nah-pay-ree-teef doo, sahn bewl
            meaning: A sweet aperitif, with no bubbles.
      roof:
        isSmallTalk: true
        target: De qui est la verrière aux oiseaux ?
        pronunciation: duh kee eh lah veh-ryehr oh zwah-zoh
        english: Who made the glass roof with the birds?
        responses:
          - target: De Jacques Simon, un verrier d’ici.
            pronunciation: duh zhahk see-mohn, an veh-ryay dee-see
            meaning: Jacques Simon, a local glassmaker.
          - target: De l’atelier qui a restauré la cathédrale.
            pronunciation: duh lah-tuh-lyay kee ah rehs-toh-ray lah kah-tay-drahl
            meaning: The workshop that restored the cathedral.
  boulingrin:
    name: Halles du Boulingrin
    scenario: market
    position: [49.2603, 4.0315]
    matchRadiusM: 70
    note: >-
      A single concrete vault of the 1920s covers this market. Stalls trade on only a few days a week, so check before you go. Greet the
      charcutier and ask for “du jambon de Reims” by the slice, paying at each stall.
    phrases:
      boudin:
        target: Deux boudins blancs de Rethel.
        pronunciation: duh boo-dan blahn duh ruh-tehl
        english: Two Rethel white puddings.
        responses:
          - target: À dorer tout doucement.
            pronunciation: ah doh-ray too doos-mahn
            meaning: Brown them very gently.
          - target: Nature ou truffés ?
            pronunciation: nah-tewr oo trew-fay
            meaning: Plain or truffled?
      lentils:
        target: Ces lentillons roses sont de Champagne ?
        pronunciation: say lahn-tee-yohn rohz sohn duh shahn-pahny
        english: Are these little pink lentils from Champagne?
        responses:
          - target: Oui, ils poussent sur la craie.
            pronunciation: wee, eel poos sewr lah kreh
            meaning: Yes, they grow on the chalk.
          - target: Oui, pas besoin de les tremper.
            pronunciation: wee, pah buh-zwan duh lay trahn-pay
            meaning: Yes, and they don’t need soaking.
      mustard:
        target: Vous avez de la moutarde de Reims ?
        pronunciation: voo zah-vay duh lah moo-tahrd duh rans
        english: Do you have Reims mustard?
        responses:
          - target: Oui, et le vinaigre aussi.
            pronunciation: wee, ay luh vee-nehgr oh-see
            meaning: Yes, and the vinegar too.
          - target: Voyez l’épicier, au bout.
            pronunciation: vwah-yay lay-pee-syay, oh boo
            meaning: Try the grocer at the end.
      langres:
        isSmallTalk: true
        target: On verse du champagne dans le creux du langres ?
        pronunciation: ohn vehrs dew shahn-pahny dahn luh kruh dew lahngr
        english: Do you pour champagne into the dip in a Langres cheese?
        responses:
          - target: Certains le font, oui.
            pronunciation: sehr-tan luh fohn, wee
            meaning: Some people do.
          - target: Moi, je préfère le boire à côté !
            pronunciation: mwah, zhuh pray-fehr luh bwahr ah koh-tay
            meaning: I’d rather drink it alongside!
  gare:
    name: Gare de Reims
    englishName: Reims Station
    scenario: train_station
    position: [49.259, 4.0243]
    matchRadiusM: 140
    note: >-
      The central station faces a park, a quarter of an hour’s walk from the cathedral. Some Paris trains leave from Champagne-Ardenne,
      outside town. Check your ticket, and ask for “la correspondance pour Champagne-Ardenne TGV” if yours is one of them.
    phrases:
      cellars:
        answerInput: number
        target: Quel bus va aux maisons de champagne ?
        pronunciation: kehl bews vah oh meh-zohn duh shahn-pahny
        english: Which bus goes to the champagne houses?
        responses:
          - target: Laquelle visitez-vous ?
            pronunciation: lah-kehl vee-zee-tay voo
            meaning: Which one are you visiting?
          - target: Prenez un bus vers Saint-Remi.
            pronunciation: pruh-nay an bews vehr san ruh-mee
            meaning: Take a bus towards Saint-Remi.
      epernay:
        answerInput: time
        target: Le train des vignes pour Épernay part quand ?
        pronunciation: luh tran day veeny poor ay-pehr-neh pahr kahn
        english: When does the vineyard train to Épernay leave?
        responses:
          - target: Dans quarante minutes.
            pronunciation: dahn kah-rahnt mee-newt
            meaning: In forty minutes.
          - target: Il y en a environ un par heure.
            pronunciation: eel yahn nah ahn-vee-rohn an pahr uhr
            meaning: There’s about one an hour.
      ardenne:
        target: Comment rejoindre Champagne-Ardenne ?
        pronunciation: koh-mahn ruh-zhwandr shahn-pahny ahr-dehn
        english: How do I get to Champagne-Ardenne station?
        responses:
          - target: En train, c’est dix minutes.
            pronunciation: ahn tran, seh dee mee-newt
            meaning: It’s ten minutes by train.
          - target: Le tram y va aussi, plus lentement.
            pronunciation: luh trahm ee vah oh-see, plew lahnt-mahn
            meaning: The tram goes there too, more slowly.
      case:
        target: Je peux monter avec un carton de champagne ?
        pronunciation: zhuh puh mohn-tay ah-vehk an kahr-tohn duh shahn-pahny
        english: Can I board with a case of champagne?
        responses:
          - target: Oui, si vous le portez vous-même.
            pronunciation: wee, see voo luh por-tay voo mehm
            meaning: Yes, if you can carry it yourself.
          - target: Oui, mettez une étiquette dessus.
            pronunciation: wee, meh-tay ewn ay-tee-keht duh-sew
            meaning: Yes, put a label on it.
