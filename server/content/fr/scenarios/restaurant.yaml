note: >-
  Say “Bonjour” or “Bonsoir” at the door and wait to be seated. “La carte” is the menu, “le menu” is a set meal,
  and “l’entrée” is the starter. In France, bread and tap water come free with a meal and service is included. The
  bill usually arrives only when you ask for it.
sections:
  Arriving:
    table-for-two:
      target: Bonsoir, une table pour deux, s’il vous plaît.
      pronunciation: bohn-swahr, ewn tahbl poor duh, seel voo pleh
      english: Good evening, a table for two, please.
      responses:
        - target: Suivez-moi.
          pronunciation: swee-vay mwah
          meaning: Follow me.
        - target: Désolé, on est complet.
          pronunciation: day-zoh-lay, ohn neh kohn-pleh
          meaning: Sorry, we’re full.
    booked:
      speakerRole: staff
      target: Vous avez réservé ?
      pronunciation: voo zah-vay ray-zehr-vay
      english: Have you booked?
      responses:
        - target: Oui, voici la confirmation.
          pronunciation: wee, vwah-see lah kohn-feer-mah-syohn
          meaning: Yes, here’s the confirmation.
        - target: Non, vous avez de la place ?
          pronunciation: nohn, voo zah-vay duh lah plahs
          meaning: No, do you have room?
    how-many:
      speakerRole: staff
      target: Vous êtes combien ?
      pronunciation: voo zeht kohn-byan
      english: How many of you are there?
      responses:
        - target: Nous sommes quatre.
          pronunciation: noo som kahtr
          meaning: There are four of us.
        - target: Une seule personne.
          pronunciation: ewn suhl pehr-son
          meaning: Just one.
    book:
      target: Je voudrais réserver pour demain soir.
      pronunciation: zhuh voo-dreh ray-zehr-vay poor duh-man swahr
      english: I’d like to book for tomorrow evening.
      responses:
        - target: À quelle heure ?
          pronunciation: ah kehl uhr
          meaning: What time?
        - target: C’est à quel nom ?
          pronunciation: seh tah kehl nohn
          meaning: What name is it?
    wait:
      target: Il y a combien d’attente ?
      pronunciation: eel yah kohn-byan dah-tahnt
      english: How long is the wait?
      responses:
        - target: Une vingtaine de minutes.
          pronunciation: ewn van-tehn duh mee-newt
          meaning: About twenty minutes.
        - target: Revenez à neuf heures.
          pronunciation: ruh-vuh-nay ah nuh vuhr
          meaning: Come back at nine.
    kitchen-open:
      target: La cuisine est encore ouverte ?
      pronunciation: lah kwee-zeen eh tahn-kor oo-vehrt
      english: Is the kitchen still open?
      responses:
        - target: Oui, mais commandez vite.
          pronunciation: wee, meh koh-mahn-day veet
          meaning: Yes, but order quickly.
        - target: Non, le service est fini.
          pronunciation: nohn, luh sehr-vees eh fee-nee
          meaning: No, we’ve stopped serving.
    high-chair:
      target: Vous avez une chaise haute ?
      pronunciation: voo zah-vay ewn shehz oht
      english: Do you have a high chair?
      responses:
        - target: Je vous l’apporte.
          pronunciation: zhuh voo lah-port
          meaning: I’ll bring it.
        - target: Seulement un rehausseur.
          pronunciation: suhl-mahn an ruh-oh-suhr
          meaning: Only a booster seat.
  Ordering:
    english-menu:
      target: Vous avez la carte en anglais ?
      pronunciation: voo zah-vay lah kahrt ahn nahn-gleh
      english: Do you have the menu in English?
      responses:
        - target: Oui, c’est au dos.
          pronunciation: wee, seh toh doh
          meaning: Yes, it’s on the back.
        - target: Non, mais je vous explique.
          pronunciation: nohn, meh zhuh voo zehks-pleek
          meaning: No, but I’ll explain.
    aperitif:
      speakerRole: staff
      target: Un apéritif pour commencer ?
      pronunciation: an nah-pay-ree-teef poor koh-mahn-say
      english: A drink to start?
      responses:
        - target: Deux kirs, s’il vous plaît.
          pronunciation: duh keer, seel voo pleh
          meaning: Two kirs, please.
        - target: Non merci, juste de l’eau.
          pronunciation: nohn mehr-see, zhewst duh loh
          meaning: No thanks, just water.
    chosen:
      speakerRole: staff
      target: Vous avez choisi ?
      pronunciation: voo zah-vay shwah-zee
      english: Are you ready to order?
      responses:
        - target: Oui, je vais prendre ça.
          pronunciation: wee, zhuh veh prahndr sah
          meaning: Yes, I’ll have this.
        - target: Pas encore, deux minutes.
          pronunciation: pah zahn-kor, duh mee-newt
          meaning: Not yet, two minutes.
    dish-of-day:
      target: Quel est le plat du jour ?
      pronunciation: kehl eh luh plah dew zhoor
      english: What’s the dish of the day?
      responses:
        - target: Une blanquette de veau.
          pronunciation: ewn blahn-keht duh voh
          meaning: Veal in cream sauce.
        - target: Il n’y en a plus.
          pronunciation: eel nyahn nah plew
          meaning: There’s none left.
    recommend:
      target: Qu’est-ce que vous me conseillez ?
      pronunciation: kehs kuh voo muh kohn-say-yay
      english: What do you recommend?
      responses:
        - target: Le canard est excellent.
          pronunciation: luh kah-nahr eh tehk-seh-lahn
          meaning: The duck is excellent.
        - target: Plutôt viande ou poisson ?
          pronunciation: plew-toh vyahnd oo pwah-sohn
          meaning: Do you prefer meat or fish?
    set-menu:
      target: Je vais prendre le menu.
      pronunciation: zhuh veh prahndr luh muh-new
      english: I’ll have the set meal.
      responses:
        - target: Avec entrée ou dessert ?
          pronunciation: ah-vehk ahn-tray oo day-sehr
          meaning: With a starter or a dessert?
        - target: C’est seulement le midi.
          pronunciation: seh suhl-mahn luh mee-dee
          meaning: That’s only at lunchtime.
    offal:
      target: Ce plat, ce sont des abats ?
      pronunciation: suh plah, suh sohn day zah-bah
      english: Is this dish offal?
      responses:
        - target: Oui, des rognons.
          pronunciation: wee, day roh-nyohn
          meaning: Yes, kidneys.
        - target: Non, c’est du filet.
          pronunciation: nohn, seh dew fee-leh
          meaning: No, it’s fillet.
    cooking:
      speakerRole: staff
      target: Quelle cuisson pour la viande ?
      pronunciation: kehl kwee-sohn poor lah vyahnd
      english: How would you like the meat cooked?
      responses:
        - target: Saignant, s’il vous plaît.
          pronunciation: seh-nyahn, seel voo pleh
          meaning: Rare, please.
        - target: À point.
          pronunciation: ah pwan
          meaning: Medium, still pink.
        - target: Bien cuit.
          pronunciation: byan kwee
          meaning: Well done.
    side:
      target: C’est servi avec quoi ?
      pronunciation: seh sehr-vee ah-vehk kwah
      english: What does it come with?
      responses:
        - target: Des frites maison.
          pronunciation: day freet meh-zohn
          meaning: Homemade chips.
        - target: Riz ou légumes, au choix.
          pronunciation: ree oo lay-gewm, oh shwah
          meaning: Your choice of rice or vegetables.
    swap:
      target: Je peux avoir des légumes à la place ?
      pronunciation: zhuh puh ah-vwahr day lay-gewm ah lah plahs
      english: Can I have vegetables instead?
      responses:
        - target: Des haricots verts, ça vous va ?
          pronunciation: day ah-ree-koh vehr, sah voo vah
          meaning: Are green beans all right?
        - target: Le chef ne change pas les plats.
          pronunciation: luh shehf nuh shahnzh pah lay plah
          meaning: The chef doesn’t alter dishes.
    sauce:
      target: La sauce à part, s’il vous plaît.
      pronunciation: lah sohs ah pahr, seel voo pleh
      english: The sauce on the side, please.
      responses:
        - target: C’est noté.
          pronunciation: seh noh-tay
          meaning: Got it.
        - target: C’est cuit dans la sauce.
          pronunciation: seh kwee dahn lah sohs
          meaning: It’s cooked in the sauce.
    vegetarian:
      dietaryRestriction: vegetarian
      target: Ce plat est végétarien ?
      pronunciation: suh plah eh vay-zhay-tah-ryan
      english: Is this dish vegetarian?
      responses:
        - target: Il est entièrement végétarien.
          pronunciation: eel eh tahn-tyehr-mahn vay-zhay-tah-ryan
          meaning: It’s completely vegetarian.
          suitability: unknown
        - target: Il y a des lardons dedans.
          pronunciation: eel yah day lahr-dohn duh-dahn
          meaning: It has bacon in it.
          suitability: unsuitable
        - target: Je ne sais pas, je demande au chef.
          pronunciation: zhuh nuh seh pah, zhuh duh-mahnd oh shehf
          meaning: I don’t know, I’ll ask the chef.
          suitability: unknown
    children:
      target: Vous avez un menu enfant ?
      pronunciation: voo zah-vay an muh-new ahn-fahn
      english: Is there a children’s meal?
      responses:
        - target: Steak haché, frites et une glace.
          pronunciation: stehk ah-shay, freet ay ewn glahs
          meaning: Beef patty, chips and an ice cream.
        - target: On peut faire une demi-portion.
          pronunciation: ohn puh fehr ewn duh-mee por-syohn
          meaning: We can do a half portion.
    share:
      target: On va partager l’entrée.
      pronunciation: ohn vah pahr-tah-zhay lahn-tray
      english: We’ll share the starter.
      responses:
        - target: Je vous mets deux assiettes.
          pronunciation: zhuh voo meh duh zah-syeht
          meaning: I’ll bring two plates.
        - target: D’accord, et ensuite ?
          pronunciation: dah-kor, ay ahn-sweet
          meaning: All right, and to follow?
  Drinks:
    tap-water:
      target: Une carafe d’eau, s’il vous plaît.
      pronunciation: ewn kah-rahf doh, seel voo pleh
      english: A jug of tap water, please.
      responses:
        - target: Tout de suite.
          pronunciation: toot sweet
          meaning: Right away.
        - target: On ne sert que des bouteilles.
          pronunciation: ohn nuh sehr kuh day boo-tehy
          meaning: We only serve bottles.
    still-or-sparkling:
      speakerRole: staff
      target: Plate ou gazeuse ?
      pronunciation: plaht oo gah-zuhz
      english: Still or sparkling?
      responses:
        - target: Gazeuse, s’il vous plaît.
          pronunciation: gah-zuhz, seel voo pleh
          meaning: Sparkling, please.
        - target: Une carafe, ça ira.
          pronunciation: ewn kah-rahf, sah ee-rah
          meaning: Tap water will do.
    pairing:
      target: Quel vin irait bien avec ça ?
      pronunciation: kehl van ee-reh byan ah-vehk sah
      english: Which wine would go with this?
      responses:
        - target: Un rouge léger.
          pronunciation: an roozh lay-zhay
          meaning: A light red.
        - target: Au verre ou en bouteille ?
          pronunciation: oh vehr oo ahn boo-tehy
          meaning: By the glass or the bottle?
    house-red:
      target: Un pichet de rouge, s’il vous plaît.
      pronunciation: an pee-sheh duh roozh, seel voo pleh
      english: A jug of house red, please.
      responses:
        - target: Un quart ou un demi ?
          pronunciation: an kahr oo an duh-mee
          meaning: A quarter or half a litre?
        - target: On ne le fait qu’au verre.
          pronunciation: ohn nuh luh feh koh vehr
          meaning: We only do it by the glass.
  During the meal:
    bread:
      target: On peut avoir encore du pain ?
      pronunciation: ohn puh ah-vwahr ahn-kor dew pan
      english: Could we have more bread?
      responses:
        - target: Je vous en rapporte.
          pronunciation: zhuh voo zahn rah-port
          meaning: I’ll bring some more.
        - target: Oui, et de l’eau aussi ?
          pronunciation: wee, ay duh loh oh-see
          meaning: Yes, and water too?
    how-was-it:
      speakerRole: staff
      target: Ça a été ?
      pronunciation: sah ah ay-tay
      english: Was everything all right?
      responses:
        - target: C’était délicieux, merci.
          pronunciation: say-teh day-lee-syuh, mehr-see
          meaning: It was delicious, thank you.
        - target: Bon, mais un peu salé.
          pronunciation: bohn, meh an puh sah-lay
          meaning: Good, but a little salty.
    desserts:
      target: On peut voir les desserts ?
      pronunciation: ohn puh vwahr lay day-sehr
      english: Can we see the desserts?
      responses:
        - target: Ils sont sur l’ardoise.
          pronunciation: eel sohn sewr lahr-dwahz
          meaning: They’re on the blackboard.
        - target: Un peu de fromage avant ?
          pronunciation: an puh duh froh-mahzh ah-vahn
          meaning: Some cheese first?
    gourmand:
      target: C’est quoi, le café gourmand ?
      pronunciation: seh kwah, luh kah-fay goor-mahn
      english: What is the café gourmand?
      responses:
        - target: Un café avec trois petits desserts.
          pronunciation: an kah-fay ah-vehk trwah puh-tee day-sehr
          meaning: An espresso with three mini desserts.
        - target: Un café servi avec des mignardises.
          pronunciation: an kah-fay sehr-vee ah-vehk day mee-nyahr-deez
          meaning: A coffee served with little sweets.
    leftovers:
      target: Je peux emporter le reste ?
      pronunciation: zhuh puh ahn-por-tay luh rehst
      english: Can I take the rest away?
      responses:
        - target: Je vous le mets en boîte.
          pronunciation: zhuh voo luh meh ahn bwaht
          meaning: I’ll box it up.
        - target: Pas le tartare, c’est cru.
          pronunciation: pah luh tahr-tahr, seh krew
          meaning: Not the tartare, it’s raw.
  Paying:
    bill:
      target: L’addition, s’il vous plaît.
      pronunciation: lah-dee-syohn, seel voo pleh
      english: The bill, please.
      responses:
        - target: Par carte ou en espèces ?
          pronunciation: pahr kahrt oo ahn nehs-pehs
          meaning: Card or cash?
        - target: Vous réglez au comptoir.
          pronunciation: voo ray-glay oh kohn-twahr
          meaning: You pay at the counter.
    split:
      target: On peut payer séparément ?
      pronunciation: ohn puh pay-yay say-pah-ray-mahn
      english: Can we pay separately?
      responses:
        - target: Je divise en deux ?
          pronunciation: zhuh dee-veez ahn duh
          meaning: Shall I split it in half?
        - target: Dites-moi qui a pris quoi.
          pronunciation: deet mwah kee ah pree kwah
          meaning: Tell me who had what.
    tip:
      target: Je peux laisser un pourboire par carte ?
      pronunciation: zhuh puh leh-say an poor-bwahr pahr kahrt
      english: Can I leave a tip by card?
      responses:
        - target: Merci, j’ajoute combien ?
          pronunciation: mehr-see, zhah-zhoot kohn-byan
          meaning: Thank you, how much shall I add?
        - target: Non, mais le service est compris.
          pronunciation: nohn, meh luh sehr-vees eh kohn-pree
          meaning: No, but service is included.
  Problems:
    wrong-dish:
      target: Ce n’est pas ce que j’ai commandé.
      pronunciation: suh neh pah suh kuh zhay koh-mahn-day
      english: This isn’t what I ordered.
      responses:
        - target: Pardon, vous aviez pris quoi ?
          pronunciation: pahr-dohn, voo zah-vyay pree kwah
          meaning: Sorry, what did you order?
        - target: Je me suis trompé de table.
          pronunciation: zhuh muh swee trohn-pay duh tahbl
          meaning: I got the wrong table.
    undercooked:
      target: Vous pouvez le cuire un peu plus ?
      pronunciation: voo poo-vay luh kweer an puh plews
      english: Could you cook it a little more?
      responses:
        - target: Je le ramène en cuisine.
          pronunciation: zhuh luh rah-mehn ahn kwee-zeen
          meaning: I’ll take it back to the kitchen.
        - target: Plus du tout rosé ?
          pronunciation: plew dew too roh-zay
          meaning: No pink at all?
    still-waiting:
      target: On attend toujours nos plats.
      pronunciation: ohn nah-tahn too-zhoor noh plah
      english: We’re still waiting for our food.
      responses:
        - target: Ça arrive tout de suite.
          pronunciation: sah ah-reev toot sweet
          meaning: It’s just coming.
        - target: Je vais voir en cuisine.
          pronunciation: zhuh veh vwahr ahn kwee-zeen
          meaning: I’ll check with the kitchen.
    hurry:
      target: On doit partir dans une heure.
      pronunciation: ohn dwah pahr-teer dahn zewn uhr
      english: We have to leave in an hour.
      responses:
        - target: Prenez le plat du jour, c’est rapide.
          pronunciation: pruh-nay luh plah dew zhoor, seh rah-peed
          meaning: Have the special, it’s quick.
        - target: Ça risque d’être juste.
          pronunciation: sah reesk dehtr zhewst
          meaning: That might be tight.
    bill-error:
      target: Je crois qu’il y a une erreur dans l’addition.
      pronunciation: zhuh krwah keel yah ewn eh-ruhr dahn lah-dee-syohn
      english: I think there’s a mistake in the bill.
      responses:
        - target: En effet, je corrige.
          pronunciation: ahn nay-feh, zhuh koh-reezh
          meaning: So there is, I’ll correct it.
        - target: C’est le supplément fromage.
          pronunciation: seh luh sew-play-mahn froh-mahzh
          meaning: That’s the extra charge for cheese.
    fork:
      target: Il me manque une fourchette.
      pronunciation: eel muh mahnk ewn foor-sheht
      english: I’m missing a fork.
      responses:
        - target: Pardon, la voilà.
          pronunciation: pahr-dohn, lah vwah-lah
          meaning: Sorry, here it is.
        - target: Les couverts sont dans le pot.
          pronunciation: lay koo-vehr sohn dahn luh poh
          meaning: The cutlery is in the pot.
    draught:
      target: Il y a un courant d’air, on peut se mettre ailleurs ?
      pronunciation: eel yah an koo-rahn dehr, ohn puh suh mehtr ah-yuhr
      english: There’s a draught. Can we sit somewhere else?
      responses:
        - target: Prenez la table du fond.
          pronunciation: pruh-nay lah tahbl dew fohn
          meaning: Take the table at the back.
        - target: Tout est pris, mais je ferme la porte.
          pronunciation: too teh pree, meh zhuh fehrm lah port
          meaning: Everything’s taken, but I’ll shut the door.
