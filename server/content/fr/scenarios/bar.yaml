note: >-
  Greet the bartender with “Bonsoir” before you order. In France “un demi” is a quarter of a litre of draught beer,
  and “une pinte” is half a litre. Wait until everyone is served, and meet each person’s eye as you say “Santé”.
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
          meaning: Standing only.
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
  Beer and wine:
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
      target: Un demi, s’il vous plaît.
      pronunciation: an duh-mee, seel voo pleh
      english: A small draught beer, please.
      responses:
        - target: Blonde, blanche ou ambrée ?
          pronunciation: blohnd, blahnsh oo ahn-bray
          meaning: Lager, wheat or amber?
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
        - target: Je n’ai plus de limonade.
          pronunciation: zhuh nay plew duh lee-moh-nahd
          meaning: I’m out of lemonade.
    white:
      target: Un verre de blanc bien sec.
      pronunciation: an vehr duh blahn byan sehk
      english: A glass of really dry white.
      responses:
        - target: Un muscadet, ça vous va ?
          pronunciation: an mews-kah-deh, sah voo vah
          meaning: Will a Muscadet do?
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
      target: Une bouteille de rosé bien frais.
      pronunciation: ewn boo-tehy duh roh-zay byan freh
      english: A well-chilled bottle of rosé.
      responses:
        - target: Combien de verres ?
          pronunciation: kohn-byan duh vehr
          meaning: How many glasses?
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
        - target: Au vin blanc ou royal ?
          pronunciation: oh van blahn oo rwah-yahl
          meaning: With white wine or champagne?
    pastis:
      target: Un pastis, avec l’eau à part.
      pronunciation: an pahs-tees, ah-vehk loh ah pahr
      english: A pastis, with the water separate.
      responses:
        - target: Voilà la carafe.
          pronunciation: vwah-lah lah kah-rahf
          meaning: Here’s the jug.
        - target: Un glaçon ou deux ?
          pronunciation: an glah-sohn oo duh
          meaning: One ice cube or two?
    cocktail:
      target: Je voudrais un cocktail pas trop sucré.
      pronunciation: zhuh voo-dreh an kok-tehl pah troh sew-kray
      english: I’d like a cocktail that’s not too sweet.
      responses:
        - target: Plutôt gin ou rhum ?
          pronunciation: plew-toh dzheen oo rom
          meaning: Gin or rum?
        - target: Vous aimez l’amertume ?
          pronunciation: voo zeh-may lah-mehr-tewm
          meaning: Do you like bitter flavours?
    no-alcohol:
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
        - target: Avec, et du citron.
          pronunciation: ah-vehk, ay dew see-trohn
          meaning: With, and some lemon.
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
  During the evening:
    snacks:
      target: Vous avez quelque chose à grignoter ?
      pronunciation: voo zah-vay kehl-kuh shohz ah gree-nyoh-tay
      english: Have you anything to nibble?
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
        - target: La petite ou la grande ?
          pronunciation: lah puh-teet oo lah grahnd
          meaning: Small or large?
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
  Paying:
    round:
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
      target: Je viens régler mes consommations.
      pronunciation: zhuh vyan ray-glay may kohn-soh-mah-syohn
      english: I’ve come to pay for my drinks.
      responses:
        - target: Vous étiez à quelle table ?
          pronunciation: voo zay-tyay ah kehl tahbl
          meaning: Which table were you at?
        - target: Ça fait dix-huit euros.
          pronunciation: sah feh deez-weet uh-roh
          meaning: That’s eighteen euros.
    deposit:
      target: Le gobelet est consigné ?
      pronunciation: luh gob-leh eh kohn-see-nyay
      english: Is there a deposit on the cup?
      responses:
        - target: Oui, un euro, rendu au retour.
          pronunciation: wee, an nuh-roh, rahn-dew oh ruh-toor
          meaning: Yes, one euro, refunded on return.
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
        - target: J’en ouvre une autre.
          pronunciation: zhahn noovr ewn ohtr
          meaning: I’ll open another.
    harassed:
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
    jacket:
      target: Je ne retrouve plus ma veste.
      pronunciation: zhuh nuh ruh-troov plew mah vehst
      english: I can’t find my jacket.
      responses:
        - target: Elle est de quelle couleur ?
          pronunciation: ehl eh duh kehl koo-luhr
          meaning: What colour is it?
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
        - target: Il y a une station au coin.
          pronunciation: eel yah ewn stah-syohn oh kwan
          meaning: There’s a rank on the corner.
