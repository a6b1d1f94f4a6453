note: >-
  Say “Bonjour” as you walk in, and choose while you queue because the line moves fast. Point rather than touch. Put your coins in the dish
  or the machine, and leave with “Merci, au revoir”.
countryNotes:
  - countryCodes: [FR]
    text: >-
      A “tradition” is the better baguette, made without additives.
  - countryCodes: [BE]
    text: >-
      In Belgium a bread roll is “un pistolet” and a pastry is “une couque”.
  - countryCodes: [CH]
    text: >-
      In Switzerland a round roll is “un ballon”, and the plaited Sunday loaf is “une tresse”.
sections:
  Arriving:
    next:
      speakerRole: staff
      target: C’est à qui ?
      pronunciation: seh tah kee
      english: Who’s next?
      responses:
        - target: C’est à moi, bonjour.
          pronunciation: seh tah mwah, bohn-zhoor
          meaning: I am. Hello.
        - target: Madame était avant moi.
          pronunciation: mah-dahm ay-teh ah-vahn mwah
          meaning: This lady was before me.
    what-would-you-like:
      speakerRole: staff
      target: Bonjour, vous désirez ?
      pronunciation: bohn-zhoor, voo day-zee-ray
      english: Hello, what would you like?
      responses:
        - target: Une baguette, s’il vous plaît.
          pronunciation: ewn bah-geht, seel voo pleh
          meaning: A baguette, please.
        - target: Je regarde encore, merci.
          pronunciation: zhuh ruh-gahrd ahn-kor, mehr-see
          meaning: I’m still looking, thanks.
    queue:
      target: Vous faites la queue ?
      pronunciation: voo feht lah kuh
      english: Are you queuing?
      responses:
        - target: Oui, elle commence là-bas.
          pronunciation: wee, ehl koh-mahns lah bah
          meaning: Yes, it starts over there.
        - target: Non, passez devant.
          pronunciation: nohn, pah-say duh-vahn
          meaning: No, go ahead of me.
    speciality:
      target: Quelle est la spécialité de la maison ?
      pronunciation: kehl eh lah spay-syah-lee-tay duh lah meh-zohn
      english: What’s the house speciality?
      responses:
        - target: Le flan à la vanille.
          pronunciation: luh flahn ah lah vah-neey
          meaning: The vanilla custard tart.
        - target: Notre pain au levain.
          pronunciation: notr pan oh luh-van
          meaning: Our sourdough.
    ask-last-in-queue:
      intent: ask_last_in_queue
      target: Qui est le dernier dans la file ?
      pronunciation: kee eh luh dehr-nyay dahn lah feel
      english: Who’s last in the queue?
      responses:
        - target: C’est moi.
          pronunciation: seh mwah
          meaning: I am.
        - target: Personne, c’est à vous.
          pronunciation: pehr-son, seh tah voo
          meaning: Nobody, it’s your turn.
  Bread:
    tradition:
      countryCodes: [FR, MC]
      target: Une tradition, s’il vous plaît.
      pronunciation: ewn trah-dee-syohn, seel voo pleh
      english: A traditional baguette, please.
      responses:
        - target: Elle sort du four.
          pronunciation: ehl sor dew foor
          meaning: It’s just out of the oven.
        - target: Il ne reste que des ordinaires.
          pronunciation: eel nuh rehst kuh day zor-dee-nehr
          meaning: There are only ordinary ones left.
    baked:
      speakerRole: staff
      target: Bien cuite ou pas trop ?
      pronunciation: byan kweet oo pah troh
      english: Well baked or lightly baked?
      responses:
        - target: Bien cuite, s’il vous plaît.
          pronunciation: byan kweet, seel voo pleh
          meaning: Well baked, please.
        - target: Pas trop cuite, s’il vous plaît.
          pronunciation: pah troh kweet, seel voo pleh
          meaning: Lightly baked, please.
    half:
      target: Je peux avoir une demi-baguette ?
      pronunciation: zhuh puh ah-vwahr ewn duh-mee bah-geht
      english: Can I have half a baguette?
      responses:
        - target: Oui, je vous la coupe.
          pronunciation: wee, zhuh voo lah koop
          meaning: Yes, I’ll cut it for you.
        - target: Non, mais j’ai des petits pains.
          pronunciation: nohn, meh zhay day puh-tee pan
          meaning: No, but I have rolls.
    country-loaf:
      intent: order_loaf
      target: Un pain de campagne, s’il vous plaît.
      pronunciation: an pan duh kahn-pahny, seel voo pleh
      english: A country loaf, please.
      responses:
        - target: Entier ou la moitié ?
          pronunciation: ahn-tyay oo lah mwah-tyay
          meaning: Whole or half?
          answers:
            - target: Entier, s’il vous plaît.
              pronunciation: ahn-tyay, seel voo pleh
              english: Whole, please.
            - target: La moitié, s’il vous plaît.
              pronunciation: lah mwah-tyay, seel voo pleh
              english: Half, please.
        - target: C’est au poids, celui-là.
          pronunciation: seh toh pwah, suh-lwee lah
          meaning: That one is sold by weight.
    slice:
      intent: ask_slice_bread
      target: Vous pouvez le trancher ?
      pronunciation: voo poo-vay luh trahn-shay
      english: Could you slice it?
      responses:
        - target: En tranches fines ou épaisses ?
          pronunciation: ahn trahnsh feen oo ay-pehs
          meaning: Thin or thick slices?
          answers:
            - target: Fines, s’il vous plaît.
              pronunciation: feen, seel voo pleh
              english: Thin, please.
            - target: Épaisses, s’il vous plaît.
              pronunciation: ay-pehs, seel voo pleh
              english: Thick, please.
        - target: Il est encore trop chaud.
          pronunciation: eel eh tahn-kor troh shoh
          meaning: It’s still too warm.
    wholemeal:
      target: Vous avez du pain complet ?
      pronunciation: voo zah-vay dew pan kohn-pleh
      english: Do you have wholemeal bread?
      responses:
        - target: Oui, juste derrière moi.
          pronunciation: wee, zhewst deh-ryehr mwah
          meaning: Yes, just behind me.
        - target: Non, mais il me reste du pain de seigle.
          pronunciation: nohn, meh eel muh rehst dew pan duh sehgl
          meaning: No, but I have some rye bread left.
    keeps:
      target: Quel pain se garde le mieux ?
      pronunciation: kehl pan suh gahrd luh myuh
      english: Which bread keeps best?
      responses:
        - target: La miche, quatre ou cinq jours.
          pronunciation: lah meesh, kahtr oo sank zhoor
          meaning: The round loaf, four or five days.
        - target: Le pain au levain, dans un torchon.
          pronunciation: luh pan oh luh-van, dahn zan tor-shohn
          meaning: Sourdough, wrapped in a tea towel.
    next-batch:
      answerInput: time
      target: La prochaine fournée sort quand ?
      pronunciation: lah proh-shehn foor-nay sor kahn
      english: When is the next batch out?
      responses:
        - target: Dans dix minutes.
          pronunciation: dahn dee mee-newt
          meaning: In ten minutes.
        - target: Pas avant demain.
          pronunciation: pah zah-vahn duh-man
          meaning: Not until tomorrow.
    gluten:
      dietaryRestriction: coeliac
      target: Vous avez du pain sans gluten, sans aucune trace ?
      pronunciation: voo zah-vay dew pan sahn glew-tehn, sahn zoh-kewn trahs
      english: Do you have gluten-free bread, with no traces at all?
      responses:
        - target: Celui-ci est certifié sans gluten et emballé.
          pronunciation: suh-lwee see eh sehr-tee-fyay sahn glew-tehn ay ahn-bah-lay
          meaning: This one is certified gluten-free and sealed.
          suitability: unknown
        - target: Il y a de la farine de blé partout.
          pronunciation: eel yah duh lah fah-reen duh blay pahr-too
          meaning: There’s wheat flour on everything.
          suitability: unsuitable
        - target: Je ne peux pas le garantir.
          pronunciation: zhuh nuh puh pah luh gah-rahn-teer
          meaning: I can’t guarantee it.
          suitability: unknown
    order-bread-rolls:
      intent: order_bread_rolls
      target: '{rolls}, s’il vous plaît.'
      pronunciation: '{rolls}, seel voo pleh'
      english: '{rolls}, please.'
      slots: {rolls: rolls}
      responses:
        - target: À la farine blanche ou complète ?
          pronunciation: ah lah fah-reen blahnsh oo kohn-pleht
          meaning: White or wholemeal?
          answers:
            - target: Blanche, s’il vous plaît.
              pronunciation: blahnsh, seel voo pleh
              english: White, please.
            - target: Complète, s’il vous plaît.
              pronunciation: kohn-pleht, seel voo pleh
              english: Wholemeal, please.
        - target: Je n’en ai plus.
          pronunciation: zhuh nahn nay plew
          meaning: I’ve none left.
  Pastries and cakes:
    croissants:
      intent: order_croissant
      target: '{croissants} au beurre, s’il vous plaît.'
      pronunciation: '{croissants} oh buhr, seel voo pleh'
      english: '{croissants}, please.'
      slots: {croissants: croissants}
      responses:
        - target: Je vous mets un sachet ?
          pronunciation: zhuh voo meh an sah-sheh
          meaning: Would you like a bag?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Je n’en ai plus, désolé.
          pronunciation: zhuh nahn nay plew, day-zoh-lay
          meaning: I’ve none left, sorry.
    pain-au-chocolat:
      target: Je vais prendre un pain au chocolat.
      pronunciation: zhuh veh prahndr an pan oh shoh-koh-lah
      english: I’ll have a pain au chocolat.
      responses:
        - target: Ils sont encore tièdes.
          pronunciation: eel sohn tahn-kor tyehd
          meaning: They’re still warm.
        - target: Ici, on dit chocolatine !
          pronunciation: ee-see, ohn dee shoh-koh-lah-teen
          meaning: Here we call it a chocolatine!
    turnover:
      target: Un chausson aux pommes, s’il vous plaît.
      pronunciation: an shoh-sohn oh pom, seel voo pleh
      english: An apple turnover, please.
      responses:
        - target: C’est le dernier.
          pronunciation: seh luh dehr-nyay
          meaning: It’s the last one.
        - target: Il n’y a plus que des pains aux raisins.
          pronunciation: eel nyah plew kuh day pan oh reh-zan
          meaning: There are only raisin swirls left.
    chouquettes:
      target: Une dizaine de chouquettes, s’il vous plaît.
      pronunciation: ewn dee-zehn duh shoo-keht, seel voo pleh
      english: About ten sugar puffs, please.
      responses:
        - target: Ça fait cent grammes.
          pronunciation: sah feh sahn grahm
          meaning: That makes a hundred grams.
        - target: On n’en fait que le matin.
          pronunciation: ohn nahn feh kuh luh mah-tan
          meaning: We only make them in the morning.
    filling:
      intent: ask_filling
      target: Il y a quoi dans ce gâteau ?
      pronunciation: eel yah kwah dahn suh gah-toh
      english: What’s in this cake?
      responses:
        - target: De la crème au praliné.
          pronunciation: duh lah krehm oh prah-lee-nay
          meaning: Nut praline cream.
        - target: Une mousse à la framboise.
          pronunciation: ewn moos ah lah frahn-bwahz
          meaning: Raspberry mousse.
    eclair:
      target: Je voudrais un éclair.
      pronunciation: zhuh voo-dreh an nay-klehr
      english: I’d like an éclair.
      responses:
        - target: Café ou chocolat ?
          pronunciation: kah-fay oo shoh-koh-lah
          meaning: Coffee or chocolate?
          answers:
            - target: Au café, s’il vous plaît.
              pronunciation: oh kah-fay, seel voo pleh
              english: Coffee, please.
            - target: Au chocolat, s’il vous plaît.
              pronunciation: oh shoh-koh-lah, seel voo pleh
              english: Chocolate, please.
        - target: Je le mets dans une boîte ?
          pronunciation: zhuh luh meh dahn zewn bwaht
          meaning: Shall I put it in a box?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    that-one:
      target: Celui-là, juste devant.
      pronunciation: suh-lwee lah, zhewst duh-vahn
      english: That one, right at the front.
      responses:
        - target: Celui aux fraises ?
          pronunciation: suh-lwee oh frehz
          meaning: The strawberry one?
          answers:
            - target: Oui, c’est ça.
              pronunciation: wee, seh sah
              english: Yes, that’s right.
            - target: Non, celui d’à côté.
              pronunciation: nohn, suh-lwee dah koh-tay
              english: No, the one next to it.
        - target: Montrez-moi lequel.
          pronunciation: mohn-tray mwah luh-kehl
          meaning: Show me which one.
    nuts:
      dietaryRestriction: tree_nuts
      target: Il y a des fruits à coque dedans, même des traces ?
      pronunciation: eel yah day frwee ah kok duh-dahn, mehm day trahs
      english: Are there any tree nuts in it, even traces?
      responses:
        - target: Aucun fruit à coque, pas même des traces.
          pronunciation: oh-kan frwee ah kok, pah mehm day trahs
          meaning: No tree nuts, not even traces.
          suitability: unknown
        - target: Il y a de la poudre d’amande.
          pronunciation: eel yah duh lah poodr dah-mahnd
          meaning: It contains ground almonds.
          suitability: unsuitable
        - target: Je dois demander au pâtissier.
          pronunciation: zhuh dwah duh-mahn-day oh pah-tee-syay
          meaning: I need to ask the pastry chef.
          suitability: unknown
    alcohol:
      dietaryRestriction: alcohol
      target: Il y a de l’alcool dans celui-ci ?
      pronunciation: eel yah duh lahl-kol dahn suh-lwee see
      english: Is there alcohol in this one?
      responses:
        - target: Oui, un peu de rhum.
          pronunciation: wee, an puh duh rom
          meaning: Yes, a little rum.
          suitability: unsuitable
        - target: Pas une goutte.
          pronunciation: pah zewn goot
          meaning: Not a drop.
          suitability: unknown
  Whole cakes:
    by-slice:
      target: Vous vendez la tarte à la part ?
      pronunciation: voo vahn-day lah tahrt ah lah pahr
      english: Do you sell the tart by the slice?
      responses:
        - target: Oui, combien de parts ?
          pronunciation: wee, kohn-byan duh pahr
          meaning: Yes, how many slices?
          answers:
            - target: Une seule.
              pronunciation: ewn suhl
              english: Just one.
            - target: '{count}, s’il vous plaît.'
              pronunciation: '{count}, seel voo pleh'
              english: '{count}, please.'
              slots: {count: group_size=2}
        - target: Non, on ne la vend qu’entière.
          pronunciation: nohn, ohn nuh lah vahn kahn-tyehr
          meaning: No, we only sell it whole.
    birthday:
      target: Je voudrais commander un gâteau d’anniversaire.
      pronunciation: zhuh voo-dreh koh-mahn-day an gah-toh dah-nee-vehr-sehr
      english: I’d like to order a birthday cake.
      responses:
        - target: Pour combien de personnes ?
          pronunciation: poor kohn-byan duh pehr-son
          meaning: For how many people?
          answers:
            - target: Pour {people}.
              pronunciation: poor {people}
              english: For {people}.
              slots: {people: people=6}
            - target: Je ne sais pas encore.
              pronunciation: zhuh nuh seh pah zahn-kor
              english: I don’t know yet.
        - target: Il faut deux jours de délai.
          pronunciation: eel foh duh zhoor duh day-leh
          meaning: We need two days’ notice.
    fridge:
      target: Il faut le garder au frais ?
      pronunciation: eel foh luh gahr-day oh freh
      english: Does it need to be kept cold?
      responses:
        - target: Oui, et mangez-le ce soir.
          pronunciation: wee, ay mahn-zhay luh suh swahr
          meaning: Yes, and eat it tonight.
        - target: Non, juste au sec.
          pronunciation: nohn, zhewst oh sehk
          meaning: No, just somewhere dry.
    order-cake-slice:
      intent: order_cake_slice
      target: Une part de ce gâteau, s’il vous plaît.
      pronunciation: ewn pahr duh suh gah-toh, seel voo pleh
      english: A slice of that cake, please.
      responses:
        - target: Je vous la mets dans une boîte.
          pronunciation: zhuh voo lah meh dahn zewn bwaht
          meaning: I’ll put it in a box for you.
        - target: Celui-là se vend entier.
          pronunciation: suh-lwee lah suh vahn ahn-tyay
          meaning: That one is sold whole.
  Lunch:
    sandwiches:
      intent: ask_sandwiches
      target: Qu’est-ce que vous avez comme sandwichs ?
      pronunciation: kehs kuh voo zah-vay kom sahnd-weetsh
      english: What sandwiches do you have?
      responses:
        - target: Jambon, poulet ou thon.
          pronunciation: zhahn-bohn, poo-leh oo tohn
          meaning: Ham, chicken or tuna.
        - target: Tout est en vitrine.
          pronunciation: too teh tahn vee-treen
          meaning: It’s all in the display.
    ham:
      target: Un jambon-beurre, s’il vous plaît.
      pronunciation: an zhahn-bohn buhr, seel voo pleh
      english: A ham and butter baguette, please.
      responses:
        - target: Avec des cornichons ?
          pronunciation: ah-vehk day kor-nee-shohn
          meaning: With gherkins?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Seul ou en formule ?
          pronunciation: suhl oo ahn for-mewl
          meaning: On its own or as a meal deal?
          answers:
            - target: Seul.
              pronunciation: suhl
              english: On its own.
            - target: En formule.
              pronunciation: ahn for-mewl
              english: As a meal deal.
    deal:
      target: La boisson est comprise dans la formule ?
      pronunciation: lah bwah-sohn eh kohn-preez dahn lah for-mewl
      english: Is the drink included in the meal deal?
      responses:
        - target: Oui, servez-vous dans le frigo.
          pronunciation: wee, sehr-vay voo dahn luh free-goh
          meaning: Yes, help yourself from the fridge.
        - target: C’est boisson ou dessert.
          pronunciation: seh bwah-sohn oo day-sehr
          meaning: It’s a drink or a dessert.
    quiche:
      target: Une part de quiche, s’il vous plaît.
      pronunciation: ewn pahr duh keesh, seel voo pleh
      english: A slice of quiche, please.
      responses:
        - target: Lorraine ou poireaux ?
          pronunciation: loh-rehn oo pwah-roh
          meaning: Bacon or leek?
          answers:
            - target: Lorraine, s’il vous plaît.
              pronunciation: loh-rehn, seel voo pleh
              english: Bacon, please.
            - target: Aux poireaux, s’il vous plaît.
              pronunciation: oh pwah-roh, seel voo pleh
              english: Leek, please.
        - target: C’est pour manger tout de suite ?
          pronunciation: seh poor mahn-zhay toot sweet
          meaning: Is it to eat straight away?
          answers:
            - target: Oui, tout de suite.
              pronunciation: wee, toot sweet
              english: Yes, straight away.
            - target: Non, c’est pour plus tard.
              pronunciation: nohn, seh poor plew tahr
              english: No, it’s for later.
    heat:
      speakerRole: staff
      target: Je vous la réchauffe ?
      pronunciation: zhuh voo lah ray-shohf
      english: Shall I warm it up?
      responses:
        - target: Oui, je veux bien.
          pronunciation: wee, zhuh vuh byan
          meaning: Yes, please.
        - target: Non, c’est pour plus tard.
          pronunciation: nohn, seh poor plew tahr
          meaning: No, it’s for later.
    coffee:
      target: Vous faites aussi du café ?
      pronunciation: voo feht oh-see dew kah-fay
      english: Do you do coffee too?
      responses:
        - target: Oui, à emporter.
          pronunciation: wee, ah ahn-por-tay
          meaning: Yes, to take away.
        - target: Non, allez au bar d’en face.
          pronunciation: nohn, ah-lay oh bahr dahn fahs
          meaning: No, try the bar opposite.
    napkins:
      target: Je peux avoir une serviette et une cuillère ?
      pronunciation: zhuh puh ah-vwahr ewn sehr-vyeht ay ewn kwee-yehr
      english: Can I have a napkin and a spoon?
      responses:
        - target: Je les mets dans le sac.
          pronunciation: zhuh lay meh dahn luh sahk
          meaning: I’ll put them in the bag.
        - target: C’est à côté de la caisse.
          pronunciation: seh tah koh-tay duh lah kehs
          meaning: They’re next to the till.
    ask-heat-up:
      intent: ask_heat_up
      target: Vous pouvez me le réchauffer ?
      pronunciation: voo poo-vay muh luh ray-shoh-fay
      english: Could you heat it up?
      responses:
        - target: Oui, deux minutes.
          pronunciation: wee, duh mee-newt
          meaning: Yes, two minutes.
        - target: Ça se mange froid.
          pronunciation: sah suh mahnzh frwah
          meaning: It’s eaten cold.
  Paying:
    and-with-that:
      speakerRole: staff
      target: Et avec ceci ?
      pronunciation: ay ah-vehk suh-see
      english: Anything else?
      responses:
        - target: Ce sera tout, merci.
          pronunciation: suh suh-rah too, mehr-see
          meaning: That’s all, thanks.
        - target: Une bouteille d’eau, s’il vous plaît.
          pronunciation: ewn boo-tehy doh, seel voo pleh
          meaning: A bottle of water, please.
    exact-change:
      speakerRole: staff
      target: Vous avez l’appoint ?
      pronunciation: voo zah-vay lah-pwan
      english: Do you have the exact change?
      responses:
        - target: Attendez, je regarde.
          pronunciation: ah-tahn-day, zhuh ruh-gahrd
          meaning: Hang on, I’ll look.
        - target: Non, je n’ai qu’un billet.
          pronunciation: nohn, zhuh nay kan bee-yeh
          meaning: No, I only have a note.
    machine:
      target: Je mets les pièces dans la machine ?
      pronunciation: zhuh meh lay pyehs dahn lah mah-sheen
      english: Do I put the coins in the machine?
      responses:
        - target: Oui, elle rend la monnaie.
          pronunciation: wee, ehl rahn lah moh-neh
          meaning: Yes, it gives change.
        - target: Non, donnez-les-moi.
          pronunciation: nohn, doh-nay lay mwah
          meaning: No, give them to me.
    contactless:
      target: Vous prenez le sans-contact ?
      pronunciation: voo pruh-nay luh sahn kohn-tahkt
      english: Do you take contactless?
      responses:
        - target: Oui, sans minimum.
          pronunciation: wee, sahn mee-nee-mom
          meaning: Yes, with no minimum.
        - target: Espèces uniquement.
          pronunciation: ehs-pehs ew-neek-mahn
          meaning: Cash only.
    gift-box:
      target: Vous pouvez l’emballer ? C’est pour offrir.
      pronunciation: voo poo-vay lahn-bah-lay, seh poor oh-freer
      english: Could you wrap it? It’s a gift.
      responses:
        - target: Je vous mets un ruban.
          pronunciation: zhuh voo meh an rew-bahn
          meaning: I’ll add a ribbon.
        - target: Je n’ai que des boîtes simples.
          pronunciation: zhuh nay kuh day bwaht sanpl
          meaning: I only have plain boxes.
    set-aside:
      target: Vous pouvez m’en mettre deux de côté ?
      pronunciation: voo poo-vay mahn mehtr duh duh koh-tay
      english: Could you put two aside for me?
      responses:
        - target: Oui, passez avant midi.
          pronunciation: wee, pah-say ah-vahn mee-dee
          meaning: Yes, come before noon.
        - target: Il faut régler d’avance.
          pronunciation: eel foh ray-glay dah-vahns
          meaning: You need to pay in advance.
    tomorrow:
      answerInput: time
      target: Vous ouvrez à quelle heure demain ?
      pronunciation: voo zoo-vray ah kehl uhr duh-man
      english: What time do you open tomorrow?
      responses:
        - target: À six heures et demie.
          pronunciation: ah see zuhr ay duh-mee
          meaning: At half past six.
        - target: Demain, on est fermé.
          pronunciation: duh-man, ohn neh fehr-may
          meaning: We’re closed tomorrow.
    missing:
      target: Il manque un croissant dans le sachet.
      pronunciation: eel mahnk an krwah-sahn dahn luh sah-sheh
      english: There’s a croissant missing from the bag.
      responses:
        - target: Oh pardon, le voilà.
          pronunciation: oh pahr-dohn, luh vwah-lah
          meaning: Oh sorry, here it is.
        - target: Il est dans l’autre sac.
          pronunciation: eel eh dahn lohtr sahk
          meaning: It’s in the other bag.
    finish-order:
      intent: finish_order
      target: Ce sera tout, merci.
      pronunciation: suh suh-rah too, mehr-see
      english: That’s all, thank you.
      responses:
        - target: Ça fait sept quarante.
          pronunciation: sah feh seht kah-rahnt
          meaning: That’s seven forty.
        - target: Vous réglez comment ?
          pronunciation: voo ray-glay koh-mahn
          meaning: How are you paying?
          answers:
            - target: Par carte.
              pronunciation: pahr kahrt
              english: By card.
            - target: En espèces.
              pronunciation: ahn nehs-pehs
              english: In cash.
