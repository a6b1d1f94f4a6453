note: >-
  Greet the bartender with “Bonsoir” before you order. Draught beer is “une pression”. Wait until everyone is served, and meet each person’s
  eye as you say “Santé”.
countryNotes:
  - countryCodes: [FR, MC]
    text: >-
      “Un demi” is a quarter of a litre of draught beer, and “une pinte” is half a litre.
  - countryCodes: [BE]
    text: >-
      In Belgium an ordinary lager is “une pils” or “une chope”, and “un demi” can be half a litre. Check the strength, as many beers are
      over eight per cent.
  - countryCodes: [CH]
    text: >-
      In Switzerland draught beer and wine are measured in decilitres, or “décis”. “Un demi” is half a litre of wine.
sections:
  Arriving:
    room:
      target: Il reste de la place pour quatre ?
      pronunciation: eel rehst duh lah plahs poor kahtr
      english: Is there room for four?
      responses:
        - target: Oui, tout au fond.
          pronunciation: wee, too toh fohn
          meaning: Yes, right at the back.
        - target: Seulement debout.
          pronunciation: suhl-mahn duh-boo
          meaning: Standing room only.
    id:
      speakerRole: staff
      target: Vous avez une pièce d’identité ?
      pronunciation: voo zah-vay ewn pyehs dee-dahn-tee-tay
      english: Do you have any ID?
      responses:
        - target: Voici mon passeport.
          pronunciation: vwah-see mohn pahs-por
          meaning: Here’s my passport.
        - target: Je l’ai laissée à l’hôtel.
          pronunciation: zhuh lay leh-say ah loh-tehl
          meaning: I left it at the hotel.
    friends:
      target: Je rejoins des amis à l’intérieur.
      pronunciation: zhuh ruh-zhwan day zah-mee ah lan-tay-ryuhr
      english: I’m joining friends inside.
      responses:
        - target: Allez-y, bonne soirée.
          pronunciation: ah-lay zee, bon swah-ray
          meaning: Go ahead, have a good evening.
        - target: Il faut patienter un peu.
          pronunciation: eel foh pah-syahn-tay an puh
          meaning: You’ll have to wait a bit.
    order-where:
      target: On commande au bar ?
      pronunciation: ohn koh-mahnd oh bahr
      english: Do we order at the bar?
      responses:
        - target: Oui, et vous payez tout de suite.
          pronunciation: wee, ay voo pay-yay toot sweet
          meaning: Yes, and you pay straight away.
        - target: Non, je passe vous voir.
          pronunciation: nohn, zhuh pahs voo vwahr
          meaning: No, I’ll come to you.
    cheap-hour:
      target: C’est encore l’happy hour ?
      pronunciation: seh tahn-kor lah-pee ah-wuhr
      english: Is it still happy hour?
      responses:
        - target: Jusqu’à vingt heures.
          pronunciation: zhews-kah van tuhr
          meaning: Until eight.
        - target: Ça vient de finir.
          pronunciation: sah vyan duh fee-neer
          meaning: It’s just finished.
    closing:
      answerInput: time
      target: Vous fermez à quelle heure ce soir ?
      pronunciation: voo fehr-may ah kehl uhr suh swahr
      english: What time do you close tonight?
      responses:
        - target: À deux heures du matin.
          pronunciation: ah duh zuhr dew mah-tan
          meaning: At two in the morning.
        - target: Vers minuit.
          pronunciation: vehr mee-nwee
          meaning: Around midnight.
  Beer:
    drinking:
      speakerRole: staff
      target: Qu’est-ce que vous buvez ?
      pronunciation: kehs kuh voo bew-vay
      english: What are you drinking?
      responses:
        - target: Une bière, s’il vous plaît.
          pronunciation: ewn byehr, seel voo pleh
          meaning: A beer, please.
        - target: Je peux voir la carte ?
          pronunciation: zhuh puh vwahr lah kahrt
          meaning: Can I see the menu?
    demi:
      countryCodes: [FR, MC]
      target: Un demi, s’il vous plaît.
      pronunciation: an duh-mee, seel voo pleh
      english: A small draught beer, please.
      responses:
        - target: Blonde, blanche ou ambrée ?
          pronunciation: blohnd, blahnsh oo ahn-bray
          meaning: Lager, wheat beer or amber ale?
          answers:
            - target: Une blonde, s’il vous plaît.
              pronunciation: ewn blohnd, seel voo pleh
              english: Lager, please.
            - target: Une blanche, s’il vous plaît.
              pronunciation: ewn blahnsh, seel voo pleh
              english: Wheat beer, please.
            - target: Une ambrée, s’il vous plaît.
              pronunciation: ewn ahn-bray, seel voo pleh
              english: Amber ale, please.
        - target: Je change le fût, deux minutes.
          pronunciation: zhuh shahnzh luh few, duh mee-newt
          meaning: I’m changing the keg, two minutes.
    on-tap:
      target: Qu’est-ce que vous avez à la pression ?
      pronunciation: kehs kuh voo zah-vay ah lah preh-syohn
      english: What’s on tap?
      responses:
        - target: Une blonde et une brune.
          pronunciation: ewn blohnd ay ewn brewn
          meaning: A lager and a dark beer.
        - target: On n’a que des bouteilles.
          pronunciation: ohn nah kuh day boo-tehy
          meaning: We only have bottles.
    size:
      speakerRole: staff
      countryCodes: [FR, MC]
      target: En demi ou en pinte ?
      pronunciation: ahn duh-mee oo ahn pant
      english: A half or a pint?
      responses:
        - target: Une pinte, merci.
          pronunciation: ewn pant, mehr-see
          meaning: A pint, thanks.
        - target: Un demi, ça suffit.
          pronunciation: an duh-mee, sah sew-fee
          meaning: A half is enough.
    local-beer:
      intent: ask_local_beer
      target: Vous avez une bière du coin ?
      pronunciation: voo zah-vay ewn byehr dew kwan
      english: Do you have a local beer?
      responses:
        - target: Celle-ci est brassée à côté.
          pronunciation: sehl see eh brah-say ah koh-tay
          meaning: This one’s brewed nearby.
        - target: Pas en ce moment.
          pronunciation: pah ahn suh moh-mahn
          meaning: Not at the moment.
    strength:
      answerInput: number
      target: Elle fait combien de degrés ?
      pronunciation: ehl feh kohn-byan duh duh-gray
      english: How strong is this beer?
      responses:
        - target: Cinq, elle est légère.
          pronunciation: sank, ehl eh lay-zhehr
          meaning: Five per cent, it’s light.
        - target: Neuf, attention !
          pronunciation: nuhf, ah-tahn-syohn
          meaning: Nine per cent, careful!
    shandy:
      target: Un panaché, s’il vous plaît.
      pronunciation: an pah-nah-shay, seel voo pleh
      english: A shandy, please.
      responses:
        - target: Avec de la grenadine ?
          pronunciation: ah-vehk duh lah gruh-nah-deen
          meaning: With grenadine?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Je n’ai plus de limonade.
          pronunciation: zhuh nay plew duh lee-moh-nahd
          meaning: I’m out of lemonade.
    order-beers:
      intent: order_beers
      target: '{beers}, s’il vous plaît.'
      pronunciation: '{beers}, seel voo pleh'
      english: '{beers}, please.'
      slots: {beers: beers}
      responses:
        - target: Pression ou bouteille ?
          pronunciation: preh-syohn oo boo-tehy
          meaning: Draught or bottled?
          answers:
            - target: Pression, s’il vous plaît.
              pronunciation: preh-syohn, seel voo pleh
              english: Draught, please.
            - target: En bouteille.
              pronunciation: ahn boo-tehy
              english: Bottled.
        - target: Je vous sers ça.
          pronunciation: zhuh voo sehr sah
          meaning: Coming up.
    pils:
      countryCodes: [BE]
      target: Une pils au fût, s’il vous plaît.
      pronunciation: ewn peels oh few, seel voo pleh
      english: A draught lager, please.
      responses:
        - target: Vingt-cinq ou trente-trois centilitres ?
          pronunciation: vant-sank oo trahnt-trwah sahn-tee-leetr
          meaning: Twenty-five or thirty-three centilitres?
          answers:
            - target: Vingt-cinq, s’il vous plaît.
              pronunciation: vant-sank, seel voo pleh
              english: Twenty-five, please.
            - target: Trente-trois, s’il vous plaît.
              pronunciation: trahnt-trwah, seel voo pleh
              english: Thirty-three, please.
        - target: S’il vous plaît !
          pronunciation: seel voo pleh
          meaning: There you are!
    three-decis:
      countryCodes: [CH]
      target: Une pression de trois décis, s’il vous plaît.
      pronunciation: ewn preh-syohn duh trwah day-see, seel voo pleh
      english: A three-decilitre draught beer, please.
      responses:
        - target: Volontiers.
          pronunciation: voh-lohn-tyay
          meaning: With pleasure.
        - target: On ne fait que des deux et des cinq décis.
          pronunciation: ohn nuh feh kuh day duh ay day sank day-see
          meaning: We only do two and five decilitres.
  Wine:
    order-red-wine:
      intent: order_red_wine
      target: Un verre de vin rouge, s’il vous plaît.
      pronunciation: an vehr duh van roozh, seel voo pleh
      english: A glass of red wine, please.
      responses:
        - target: Le vin de la maison ?
          pronunciation: luh van duh lah meh-zohn
          meaning: The house wine?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Qu’est-ce que vous me conseillez ?
              pronunciation: kehs kuh voo muh kohn-say-yay
              english: What do you recommend?
        - target: Je vous fais goûter.
          pronunciation: zhuh voo feh goo-tay
          meaning: I’ll give you a taste.
    white:
      intent: order_white_wine
      target: Un verre de blanc bien sec, s’il vous plaît.
      pronunciation: an vehr duh blahn byan sehk, seel voo pleh
      english: A glass of very dry white wine, please.
      responses:
        - target: Un muscadet, ça vous va ?
          pronunciation: an mews-kah-deh, sah voo vah
          meaning: Will a Muscadet do?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Vous avez autre chose ?
              pronunciation: voo zah-vay ohtr shohz
              english: Do you have anything else?
        - target: J’ai un bon sauvignon.
          pronunciation: zhay an bohn soh-vee-nyohn
          meaning: I have a good Sauvignon.
    reds:
      target: Vous avez quoi comme rouge au verre ?
      pronunciation: voo zah-vay kwah kom roozh oh vehr
      english: What reds do you have by the glass?
      responses:
        - target: Un bordeaux ou un gamay.
          pronunciation: an bor-doh oo an gah-meh
          meaning: A Bordeaux or a Gamay.
        - target: Léger ou corsé ?
          pronunciation: lay-zhay oo kor-say
          meaning: Light or full-bodied?
          answers:
            - target: Plutôt léger.
              pronunciation: plew-toh lay-zhay
              english: On the light side.
            - target: Plutôt corsé.
              pronunciation: plew-toh kor-say
              english: On the full-bodied side.
    taste:
      target: Je peux goûter avant ?
      pronunciation: zhuh puh goo-tay ah-vahn
      english: Can I taste it first?
      responses:
        - target: Tenez, dites-moi.
          pronunciation: tuh-nay, deet mwah
          meaning: Here, see what you think.
        - target: La bouteille n’est pas ouverte.
          pronunciation: lah boo-tehy neh pah zoo-vehrt
          meaning: The bottle isn’t open.
    rose:
      target: Une bouteille de rosé bien frais, s’il vous plaît.
      pronunciation: ewn boo-tehy duh roh-zay byan freh, seel voo pleh
      english: A well-chilled bottle of rosé, please.
      responses:
        - target: Combien de verres ?
          pronunciation: kohn-byan duh vehr
          meaning: How many glasses?
          answers:
            - target: '{glasses}.'
              pronunciation: '{glasses}'
              english: '{glasses}.'
              slots: {glasses: glasses}
            - target: Un par personne.
              pronunciation: an pahr pehr-son
              english: One each.
        - target: Je vous mets un seau à glace.
          pronunciation: zhuh voo meh an soh ah glahs
          meaning: I’ll bring an ice bucket.
  Other drinks:
    kir:
      target: Je vais prendre un kir.
      pronunciation: zhuh veh prahndr an keer
      english: I’ll have a kir.
      responses:
        - target: Cassis, mûre ou pêche ?
          pronunciation: kah-sees, mewr oo pehsh
          meaning: Blackcurrant, blackberry or peach?
          answers:
            - target: Cassis, s’il vous plaît.
              pronunciation: kah-sees, seel voo pleh
              english: Blackcurrant, please.
            - target: Mûre, s’il vous plaît.
              pronunciation: mewr, seel voo pleh
              english: Blackberry, please.
            - target: Pêche, s’il vous plaît.
              pronunciation: pehsh, seel voo pleh
              english: Peach, please.
        - target: Au vin blanc ou au champagne ?
          pronunciation: oh van blahn oo oh shahn-pahny
          meaning: With white wine or champagne?
          answers:
            - target: Au vin blanc.
              pronunciation: oh van blahn
              english: With white wine.
            - target: Au champagne.
              pronunciation: oh shahn-pahny
              english: With champagne.
    pastis:
      target: Un pastis, avec l’eau à part.
      pronunciation: an pahs-tees, ah-vehk loh ah pahr
      english: A pastis, with the water on the side.
      responses:
        - target: Voilà la carafe.
          pronunciation: vwah-lah lah kah-rahf
          meaning: Here’s the jug.
        - target: Un glaçon ou deux ?
          pronunciation: an glah-sohn oo duh
          meaning: One ice cube or two?
          answers:
            - target: Un seul.
              pronunciation: an suhl
              english: Just one.
            - target: Deux, s’il vous plaît.
              pronunciation: duh, seel voo pleh
              english: Two, please.
    cocktail:
      target: Je voudrais un cocktail pas trop sucré.
      pronunciation: zhuh voo-dreh an kok-tehl pah troh sew-kray
      english: I’d like a cocktail that’s not too sweet.
      responses:
        - target: Plutôt gin ou rhum ?
          pronunciation: plew-toh dzheen oo rom
          meaning: Gin or rum?
          answers:
            - target: Gin, s’il vous plaît.
              pronunciation: dzheen, seel voo pleh
              english: Gin, please.
            - target: Rhum, s’il vous plaît.
              pronunciation: rom, seel voo pleh
              english: Rum, please.
        - target: Vous aimez l’amertume ?
          pronunciation: voo zeh-may lah-mehr-tewm
          meaning: Do you like bitter flavours?
          answers:
            - target: Oui, beaucoup.
              pronunciation: wee, boh-koo
              english: Yes, very much.
            - target: Pas trop.
              pronunciation: pah troh
              english: Not much.
    no-alcohol:
      intent: ask_alcohol_free
      target: Qu’est-ce que vous avez sans alcool ?
      pronunciation: kehs kuh voo zah-vay sahn zahl-kol
      english: What do you have without alcohol?
      responses:
        - target: Des jus et des sodas.
          pronunciation: day zhew ay day soh-dah
          meaning: Juices and fizzy drinks.
        - target: Je peux vous faire un cocktail de fruits.
          pronunciation: zhuh puh voo fehr an kok-tehl duh frwee
          meaning: I can make you a fruit mocktail.
    ice:
      speakerRole: staff
      target: Avec ou sans glaçons ?
      pronunciation: ah-vehk oo sahn glah-sohn
      english: With or without ice?
      responses:
        - target: Avec des glaçons et du citron, s’il vous plaît.
          pronunciation: ah-vehk day glah-sohn ay dew see-trohn, seel voo pleh
          meaning: With ice and lemon, please.
        - target: Sans glaçons, merci.
          pronunciation: sahn glah-sohn, mehr-see
          meaning: No ice, thanks.
    digestif:
      target: Vous me conseillez quoi comme digestif ?
      pronunciation: voo muh kohn-say-yay kwah kom dee-zhehs-teef
      english: Which after-dinner drink do you suggest?
      responses:
        - target: Un vieil armagnac.
          pronunciation: an vyehy ahr-mah-nyahk
          meaning: An old Armagnac.
        - target: Une poire, bien glacée.
          pronunciation: ewn pwahr, byan glah-say
          meaning: A pear brandy, ice cold.
    water:
      target: Je peux avoir un grand verre d’eau ?
      pronunciation: zhuh puh ah-vwahr an grahn vehr doh
      english: Can I have a big glass of water?
      responses:
        - target: Servez-vous au bout du bar.
          pronunciation: sehr-vay voo oh boo dew bahr
          meaning: Help yourself at the end of the bar.
        - target: Du robinet, ça ira ?
          pronunciation: dew roh-bee-neh, sah ee-rah
          meaning: Is tap water all right?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Non, en bouteille, s’il vous plaît.
              pronunciation: nohn, ahn boo-tehy, seel voo pleh
              english: No, bottled, please.
    order-without-ice:
      intent: order_without_ice
      target: Sans glaçons, s’il vous plaît.
      pronunciation: sahn glah-sohn, seel voo pleh
      english: No ice, please.
      responses:
        - target: Sans glaçons, ça marche.
          pronunciation: sahn glah-sohn, sah mahrsh
          meaning: No ice, sure.
        - target: La bouteille n’est pas très fraîche.
          pronunciation: lah boo-tehy neh pah treh frehsh
          meaning: The bottle isn’t very cold.
  During the evening:
    snacks:
      intent: ask_bar_snacks
      target: Vous avez quelque chose à grignoter ?
      pronunciation: voo zah-vay kehl-kuh shohz ah gree-nyoh-tay
      english: Have you got any nibbles?
      responses:
        - target: Des olives ou du saucisson.
          pronunciation: day zoh-leev oo dew soh-see-sohn
          meaning: Olives or cured sausage.
        - target: La cuisine est fermée.
          pronunciation: lah kwee-zeen eh fehr-may
          meaning: The kitchen is closed.
    board:
      target: Une planche à partager, s’il vous plaît.
      pronunciation: ewn plahnsh ah pahr-tah-zhay, seel voo pleh
      english: A sharing board, please.
      responses:
        - target: Fromage, charcuterie ou mixte ?
          pronunciation: froh-mahzh, shahr-kew-tree oo meekst
          meaning: Cheese, cold meats or mixed?
          answers:
            - target: Fromage, s’il vous plaît.
              pronunciation: froh-mahzh, seel voo pleh
              english: Cheese, please.
            - target: Charcuterie, s’il vous plaît.
              pronunciation: shahr-kew-tree, seel voo pleh
              english: Cold meats, please.
            - target: Mixte, s’il vous plaît.
              pronunciation: meekst, seel voo pleh
              english: Mixed, please.
        - target: La petite ou la grande ?
          pronunciation: lah puh-teet oo lah grahnd
          meaning: Small or large?
          answers:
            - target: La petite.
              pronunciation: lah puh-teet
              english: The small one.
            - target: La grande.
              pronunciation: lah grahnd
              english: The large one.
    another:
      speakerRole: staff
      target: Je vous ressers ?
      pronunciation: zhuh voo ruh-sehr
      english: Another one?
      responses:
        - target: Oui, la même chose.
          pronunciation: wee, lah mehm shohz
          meaning: Yes, the same again.
        - target: Non merci, ça ira.
          pronunciation: nohn mehr-see, sah ee-rah
          meaning: No thanks, I’m fine.
    cheers:
      intent: make_toast
      target: À votre santé !
      pronunciation: ah votr sahn-tay
      english: Cheers!
      responses:
        - target: À la vôtre !
          pronunciation: ah lah vohtr
          meaning: And to you!
        - target: Santé, et bon séjour !
          pronunciation: sahn-tay, ay bohn say-zhoor
          meaning: Cheers, and enjoy your stay!
    match:
      target: Vous passez le match ce soir ?
      pronunciation: voo pah-say luh mahtsh suh swahr
      english: Are you showing the match tonight?
      responses:
        - target: Oui, sur grand écran.
          pronunciation: wee, sewr grahn tay-krahn
          meaning: Yes, on the big screen.
        - target: On n’a pas la télé.
          pronunciation: ohn nah pah lah tay-lay
          meaning: We don’t have a telly.
    music:
      target: Il y a un concert ce soir ?
      pronunciation: eel yah an kohn-sehr suh swahr
      english: Is there live music tonight?
      responses:
        - target: Oui, à partir de neuf heures.
          pronunciation: wee, ah pahr-teer duh nuh vuhr
          meaning: Yes, from nine.
        - target: Non, c’est le vendredi.
          pronunciation: nohn, seh luh vahn-druh-dee
          meaning: No, that’s on Fridays.
    outside:
      target: Je peux sortir avec mon verre ?
      pronunciation: zhuh puh sor-teer ah-vehk mohn vehr
      english: Can I take my drink outside?
      responses:
        - target: Prenez un gobelet.
          pronunciation: pruh-nay an gob-leh
          meaning: Take a plastic cup.
        - target: Non, à cause des voisins.
          pronunciation: nohn, ah kohz day vwah-zan
          meaning: No, because of the neighbours.
    last-orders:
      speakerRole: staff
      target: On va fermer, un dernier verre ?
      pronunciation: ohn vah fehr-may, an dehr-nyay vehr
      english: We’re about to close. One last drink?
      responses:
        - target: Oui, un dernier.
          pronunciation: wee, an dehr-nyay
          meaning: Yes, one last one.
        - target: Non, on y va.
          pronunciation: nohn, ohn nee vah
          meaning: No, we’re off.
    order-same-again:
      intent: order_same_again
      target: La même chose, s’il vous plaît.
      pronunciation: lah mehm shohz, seel voo pleh
      english: The same again, please.
      responses:
        - target: C’est parti.
          pronunciation: seh pahr-tee
          meaning: Coming up.
        - target: Désolé, on ne sert plus.
          pronunciation: day-zoh-lay, ohn nuh sehr plew
          meaning: Sorry, we’ve stopped serving.
    ask-smoking-area:
      intent: ask_smoking_area
      target: Où est-ce qu’on peut fumer ?
      pronunciation: oo ehs kohn puh few-may
      english: Where can I smoke?
      responses:
        - target: Dehors, sur le trottoir.
          pronunciation: duh-or, sewr luh troh-twahr
          meaning: Outside, on the pavement.
        - target: Un peu plus loin de l’entrée.
          pronunciation: an puh plew lwan duh lahn-tray
          meaning: A little further from the entrance.
  Paying:
    round:
      intent: offer_round
      target: C’est ma tournée.
      pronunciation: seh mah toor-nay
      english: It’s my round.
      responses:
        - target: Merci, la prochaine est pour moi.
          pronunciation: mehr-see, lah proh-shehn eh poor mwah
          meaning: Thanks, the next one’s on me.
        - target: Pas pour moi, je conduis.
          pronunciation: pah poor mwah, zhuh kohn-dwee
          meaning: Not for me, I’m driving.
    tab:
      target: On peut tout régler à la fin ?
      pronunciation: ohn puh too ray-glay ah lah fan
      english: Can we pay for everything at the end?
      responses:
        - target: Oui, je vous ouvre une note.
          pronunciation: wee, zhuh voo zoovr ewn not
          meaning: Yes, I’ll open a tab.
        - target: Non, à chaque commande.
          pronunciation: nohn, ah shahk koh-mahnd
          meaning: No, with each order.
    settle:
      answerInput: price
      target: Je viens régler mes consommations.
      pronunciation: zhuh vyan ray-glay may kohn-soh-mah-syohn
      english: I’ve come to pay for my drinks.
      responses:
        - target: Vous étiez à quelle table ?
          pronunciation: voo zay-tyay ah kehl tahbl
          meaning: Which table were you at?
          answers:
            - target: Celle-là.
              pronunciation: sehl lah
              english: That one.
            - target: J’étais au bar.
              pronunciation: zhay-teh oh bahr
              english: I was at the bar.
        - countryCodes: [FR, BE, MC]
          target: Ça fait dix-huit euros.
          pronunciation: sah feh deez-weet uh-roh
          meaning: That’s eighteen euros.
        - countryCodes: [CH]
          target: Ça fait vingt-six francs.
          pronunciation: sah feh vant-see frahn
          meaning: That’s twenty-six francs.
    deposit:
      target: Le gobelet est consigné ?
      pronunciation: luh gob-leh eh kohn-see-nyay
      english: Is there a deposit on the cup?
      responses:
        - target: Oui, on vous rembourse au retour.
          pronunciation: wee, ohn voo rahn-boors oh ruh-toor
          meaning: Yes, it’s refunded when you bring it back.
        - target: Non, laissez-le sur la table.
          pronunciation: nohn, leh-say luh sewr lah tahbl
          meaning: No, leave it on the table.
  Problems:
    corked:
      target: Je crois que ce vin est bouchonné.
      pronunciation: zhuh krwah kuh suh van eh boo-shoh-nay
      english: I think this wine is corked.
      responses:
        - target: Faites-moi sentir.
          pronunciation: feht mwah sahn-teer
          meaning: Let me smell it.
        - target: J’ouvre une autre bouteille.
          pronunciation: zhoovr ewn ohtr boo-tehy
          meaning: I’ll open another bottle.
    harassed:
      intent: report_harassment
      target: Cette personne me harcèle, aidez-moi.
      pronunciation: seht pehr-son muh ahr-sehl, eh-day mwah
      english: This person is harassing me, help me.
      responses:
        - target: Restez ici, j’appelle la sécurité.
          pronunciation: rehs-tay ee-see, zhah-pehl lah say-kew-ree-tay
          meaning: Stay here, I’m calling security.
        - target: Venez derrière le bar.
          pronunciation: vuh-nay deh-ryehr luh bahr
          meaning: Come behind the bar.
    spiked:
      intent: report_spiked_drink
      target: Je crois qu’on a mis quelque chose dans mon verre.
      pronunciation: zhuh krwah kohn nah mee kehl-kuh shohz dahn mohn vehr
      english: I think my drink has been spiked.
      responses:
        - target: Ne buvez plus, j’appelle les secours.
          pronunciation: nuh bew-vay plew, zhah-pehl lay suh-koor
          meaning: Stop drinking it, I’m calling for help.
        - target: Asseyez-vous. Vous êtes avec qui ?
          pronunciation: ah-say-yay voo, voo zeht ah-vehk kee
          meaning: Sit down. Who are you with?
          answers:
            - target: Avec des amis, là-bas.
              pronunciation: ah-vehk day zah-mee, lah bah
              english: With friends, over there.
            - target: Je suis seul.
              pronunciation: zhuh swee suhl
              feminineForm:
                target: Je suis seule.
                pronunciation: zhuh swee suhl
              english: I’m alone.
    jacket:
      target: Je ne retrouve plus ma veste.
      pronunciation: zhuh nuh ruh-troov plew mah vehst
      english: I can’t find my jacket.
      responses:
        - target: Elle est de quelle couleur ?
          pronunciation: ehl eh duh kehl koo-luhr
          meaning: What colour is it?
          answers:
            - target: Elle est noire.
              pronunciation: ehl eh nwahr
              english: It’s black.
            - target: Elle est de couleur foncée.
              pronunciation: ehl eh duh koo-luhr fohn-say
              english: It’s a dark colour.
            - target: Elle est de couleur claire.
              pronunciation: ehl eh duh koo-luhr klehr
              english: It’s a light colour.
        - target: Regardez au vestiaire.
          pronunciation: ruh-gahr-day oh vehs-tyehr
          meaning: Look in the cloakroom.
    taxi:
      target: Vous pouvez m’appeler un taxi ?
      pronunciation: voo poo-vay mah-play an tahk-see
      english: Could you call me a taxi?
      responses:
        - target: Oui, pour aller où ?
          pronunciation: wee, poor ah-lay oo
          meaning: Yes, where to?
          answers:
            - target: Je vais {place}.
              pronunciation: zhuh veh {place}
              english: I’m going {place}.
              slots: {place: to_place}
            - target: Ici, sur le plan.
              pronunciation: ee-see, sewr luh plahn
              english: Here, on the map.
        - target: Il y a une station au coin.
          pronunciation: eel yah ewn stah-syohn oh kwan
          meaning: There’s a rank on the corner.
