note: >-
  Greet the cashier with “Bonjour” and pack your own shopping. In many shops you weigh and label fruit and vegetables yourself before the
  till. Bring a bag, and expect shorter hours or closed doors on Sunday.
sections:
  Arriving:
    baskets:
      target: Où sont les paniers ?
      pronunciation: oo sohn lay pah-nyay
      english: Where are the baskets?
      responses:
        - target: À l’entrée, à droite.
          pronunciation: ah lahn-tray, ah drwaht
          meaning: At the entrance, on the right.
        - target: Prenez-en un aux caisses.
          pronunciation: pruh-nay zahn an oh kehs
          meaning: Take one from the tills.
    token:
      target: Vous avez un jeton pour le chariot ?
      pronunciation: voo zah-vay an zhuh-tohn poor luh shah-ryoh
      english: Do you have a token for the trolley?
      responses:
        - target: Tenez, gardez-le.
          pronunciation: tuh-nay, gahr-day luh
          meaning: Here, keep it.
        - target: Non, mais ça marche avec une pièce.
          pronunciation: nohn, meh sah mahrsh ah-vehk ewn pyehs
          meaning: No, but it works with a coin.
    sunday:
      target: Le magasin ouvre le dimanche ?
      pronunciation: luh mah-gah-zan oovr luh dee-mahnsh
      english: Does the shop open on Sundays?
      responses:
        - target: Le matin seulement.
          pronunciation: luh mah-tan suhl-mahn
          meaning: Only in the morning.
        - target: Non, jamais.
          pronunciation: nohn, zhah-meh
          meaning: No, never.
    looking:
      speakerRole: staff
      target: Vous cherchez quelque chose ?
      pronunciation: voo shehr-shay kehl-kuh shohz
      english: Are you looking for something?
      responses:
        - target: Oui, ce produit.
          pronunciation: wee, suh proh-dwee
          meaning: Yes, this product.
        - target: Non, j’ai trouvé, merci.
          pronunciation: nohn, zhay troo-vay, mehr-see
          meaning: No, I’ve found it, thanks.
  Finding things:
    milk:
      target: Je cherche le lait frais.
      pronunciation: zhuh shehrsh luh leh freh
      english: I’m looking for fresh milk.
      responses:
        - target: À côté des yaourts.
          pronunciation: ah koh-tay day yah-oort
          meaning: Next to the yoghurts.
        - target: On n’a que du lait longue conservation.
          pronunciation: ohn nah kuh dew leh lohng kohn-sehr-vah-syohn
          meaning: We only have long-life milk.
    eggs:
      target: Les œufs sont dans quel rayon ?
      pronunciation: lay zuh sohn dahn kehl ray-yohn
      english: Which aisle are the eggs in?
      responses:
        - target: Au fond, pas au rayon frais.
          pronunciation: oh fohn, pah oh reh-yohn freh
          meaning: At the back, not in the chilled section.
        - target: Je vous montre.
          pronunciation: zhuh voo mohntr
          meaning: I’ll show you.
    water:
      intent: ask_water_still
      target: Cette eau est plate ?
      pronunciation: seht oh eh plaht
      english: Is this water still?
      responses:
        - target: Oui, sans bulles.
          pronunciation: wee, sahn bewl
          meaning: Yes, no bubbles.
        - target: Non, elle est gazeuse.
          pronunciation: nohn, ehl eh gah-zuhz
          meaning: No, it’s sparkling.
    single:
      target: Je peux prendre une seule bouteille du pack ?
      pronunciation: zhuh puh prahndr ewn suhl boo-tehy dew pahk
      english: Can I take one bottle from the pack?
      responses:
        - target: Oui, ouvrez-le.
          pronunciation: wee, oo-vray luh
          meaning: Yes, open it.
        - target: Non, c’est vendu par six.
          pronunciation: nohn, seh vahn-dew pahr sees
          meaning: No, they’re sold in sixes.
    chilled:
      target: Vous avez des boissons fraîches ?
      pronunciation: voo zah-vay day bwah-sohn frehsh
      english: Do you have cold drinks?
      responses:
        - target: Près des sandwichs.
          pronunciation: preh day sahnd-weetsh
          meaning: Near the sandwiches.
        - target: Le frigo est en panne.
          pronunciation: luh free-goh eh tahn pahnn
          meaning: The fridge is broken.
    butter:
      target: Ce beurre est salé ?
      pronunciation: suh buhr eh sah-lay
      english: Is this butter salted?
      responses:
        - target: Oui, c’est du demi-sel.
          pronunciation: wee, seh dew duh-mee sehl
          meaning: Yes, lightly salted.
        - target: Non, c’est du beurre doux.
          pronunciation: nohn, seh dew buhr doo
          meaning: No, it’s unsalted.
    gluten:
      dietaryRestriction: coeliac
      target: Ce produit est certifié sans gluten ?
      pronunciation: suh proh-dwee eh sehr-tee-fyay sahn glew-tehn
      english: Is this product certified gluten-free?
      responses:
        - target: Il est certifié sans gluten, voici le logo.
          pronunciation: eel eh sehr-tee-fyay sahn glew-tehn, vwah-see luh loh-goh
          meaning: It’s certified gluten-free, here’s the logo.
          suitability: unknown
        - target: Il contient du blé.
          pronunciation: eel kohn-tyan dew blay
          meaning: It contains wheat.
          suitability: unsuitable
        - target: L’étiquette ne le précise pas.
          pronunciation: lay-tee-keht nuh luh pray-seez pah
          meaning: The label doesn’t say.
          suitability: unknown
    organic:
      target: Vous avez un rayon bio ?
      pronunciation: voo zah-vay an ray-yohn byoh
      english: Is there an organic section?
      responses:
        - target: Oui, la première allée.
          pronunciation: wee, lah pruh-myehr ah-lay
          meaning: Yes, the first aisle.
        - target: Cherchez les étiquettes vertes.
          pronunciation: shehr-shay lay zay-tee-keht vehrt
          meaning: Look for the green labels.
    stock:
      target: Il vous en reste en réserve ?
      pronunciation: eel voo zahn rehst ahn ray-zehrv
      english: Do you have any more in the back?
      responses:
        - target: Je vais voir.
          pronunciation: zhuh veh vwahr
          meaning: I’ll go and look.
        - target: Non, on est livré demain.
          pronunciation: nohn, ohn neh lee-vray duh-man
          meaning: No, the delivery is tomorrow.
    reach:
      intent: ask_reach_shelf
      target: Vous pouvez m’attraper ça, là-haut ?
      pronunciation: voo poo-vay mah-trah-pay sah, lah oh
      english: Could you get that down for me from up there?
      responses:
        - target: Le paquet bleu ?
          pronunciation: luh pah-keh bluh
          meaning: The blue packet?
          answers:
            - target: Oui, c’est ça.
              pronunciation: wee, seh sah
              english: Yes, that’s right.
            - target: Non, celui d’à côté.
              pronunciation: nohn, suh-lwee dah koh-tay
              english: No, the one next to it.
        - target: Je vais chercher l’escabeau.
          pronunciation: zhuh veh shehr-shay lehs-kah-boh
          meaning: I’ll fetch the stepladder.
    ask-find-food:
      intent: ask_find_food
      target: Je cherche {product}.
      pronunciation: zhuh shehrsh {product}
      english: I’m looking for {product}.
      slots: {product: grocery}
      responses:
        - target: Suivez-moi, je vous montre.
          pronunciation: swee-vay mwah, zhuh voo mohntr
          meaning: Follow me, I’ll show you.
        - target: Dans l’allée suivante.
          pronunciation: dahn lah-lay swee-vahnt
          meaning: In the next aisle.
        - target: On n’en vend pas.
          pronunciation: ohn nahn vahn pah
          meaning: We don’t sell any.
  Baby and household:
    nappies:
      target: Où sont les couches pour bébé ?
      pronunciation: oo sohn lay koosh poor bay-bay
      english: Where are the nappies?
      responses:
        - target: Allée huit, en bas.
          pronunciation: ah-lay weet, ahn bah
          meaning: Aisle eight, bottom shelf.
        - target: Quelle taille il vous faut ?
          pronunciation: kehl tahy eel voo foh
          meaning: What size do you need?
          answers:
            - target: Taille {size}.
              pronunciation: tahy {size}
              english: Size {size}.
              slots: {size: nappy_size}
            - target: Pour un nouveau-né.
              pronunciation: poor an noo-voh nay
              english: For a newborn.
    period:
      target: Je cherche les serviettes hygiéniques.
      pronunciation: zhuh shehrsh lay sehr-vyeht ee-zhyay-neek
      english: I’m looking for sanitary towels.
      responses:
        - target: Après les shampoings.
          pronunciation: ah-preh lay shahn-pwan
          meaning: After the shampoos.
        - target: À l’étage, rayon hygiène.
          pronunciation: ah lay-tahzh, ray-yohn ee-zhyehn
          meaning: Upstairs, in toiletries.
    painkillers:
      target: Vous vendez de l’aspirine ?
      pronunciation: voo vahn-day duh lahs-pee-reen
      english: Do you sell aspirin?
      responses:
        - target: Non, c’est en pharmacie.
          pronunciation: nohn, seh tahn fahr-mah-see
          meaning: No, that’s only in pharmacies.
        - target: On n’a que des pansements.
          pronunciation: ohn nah kuh day pahns-mahn
          meaning: We only have plasters.
    corkscrew:
      target: Il me faudrait un tire-bouchon.
      pronunciation: eel muh foh-dreh an teer boo-shohn
      english: I need a corkscrew.
      responses:
        - target: Au bout du rayon vin.
          pronunciation: oh boo dew ray-yohn van
          meaning: At the end of the wine aisle.
        - target: On n’en a pas, prenez une bouteille avec un bouchon à vis.
          pronunciation: ohn nahn nah pah, pruh-nay ewn boo-tehy ah-vehk an boo-shohn ah vees
          meaning: We don’t have any. Get a screw-top bottle.
    ask-baby-products:
      intent: ask_baby_products
      target: Où sont les couches et les petits pots ?
      pronunciation: oo sohn lay koosh ay lay puh-tee poh
      english: Where are the nappies and baby food?
      responses:
        - target: Au rayon bébé, au fond.
          pronunciation: oh ray-yohn bay-bay, oh fohn
          meaning: In the baby aisle, at the back.
        - target: On n’a que des couches.
          pronunciation: ohn nah kuh day koosh
          meaning: We only have nappies.
    ask-batteries:
      intent: ask_batteries
      target: Vous avez des piles comme celle-ci ?
      pronunciation: voo zah-vay day peel kom sehl see
      english: Do you have batteries like this one?
      responses:
        - target: Oui, près des caisses.
          pronunciation: wee, preh day kehs
          meaning: Yes, near the tills.
        - target: Non, pas ce modèle.
          pronunciation: nohn, pah suh moh-dehl
          meaning: No, not this type.
  Fresh food:
    weigh:
      intent: ask_weigh_produce
      target: Il faut peser les fruits soi-même ?
      pronunciation: eel foh puh-zay lay frwee swah mehm
      english: Do I weigh the fruit myself?
      responses:
        - target: Oui, la balance est là.
          pronunciation: wee, lah bah-lahns eh lah
          meaning: Yes, the scales are there.
        - target: Non, on pèse en caisse.
          pronunciation: nohn, ohn pehz ahn kehs
          meaning: No, we weigh it at the till.
    scales:
      target: Je ne trouve pas la touche sur la balance.
      pronunciation: zhuh nuh troov pah lah toosh sewr lah bah-lahns
      english: I can’t find the button on the scales.
      responses:
        - target: Tapez le numéro de l’étiquette.
          pronunciation: tah-pay luh new-may-roh duh lay-tee-keht
          meaning: Enter the number on the label.
        - target: Ça, c’est à la pièce.
          pronunciation: sah, seh tah lah pyehs
          meaning: Those are sold individually.
    ham:
      target: '{slices} de jambon, s’il vous plaît.'
      pronunciation: '{slices} duh zhahn-bohn, seel voo pleh'
      english: '{slices} of ham, please.'
      slots: {slices: slices}
      responses:
        - target: Blanc ou cru ?
          pronunciation: blahn oo krew
          meaning: Cooked or cured?
          answers:
            - target: Du jambon blanc.
              pronunciation: dew zhahn-bohn blahn
              english: Cooked ham.
            - target: Du jambon cru.
              pronunciation: dew zhahn-bohn krew
              english: Cured ham.
        - target: Je coupe fin ?
          pronunciation: zhuh koop fan
          meaning: Shall I slice it thinly?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, plutôt épais.
              pronunciation: nohn, plew-toh ay-peh
              english: No, on the thick side.
    use-by:
      intent: ask_use_by_date
      target: Où est la date limite ?
      pronunciation: oo eh lah daht lee-meet
      english: Where’s the use-by date?
      responses:
        - target: Sur le couvercle.
          pronunciation: sewr luh koo-vehrkl
          meaning: On the lid.
        - target: Dessous. C’est jusqu’à demain.
          pronunciation: duh-soo, seh zhews-kah duh-man
          meaning: Underneath. It’s good until tomorrow.
    cook:
      target: Ça se mange tel quel ?
      pronunciation: sah suh mahnzh tehl kehl
      english: Can you eat this as it is?
      responses:
        - target: Oui, c’est déjà cuit.
          pronunciation: wee, seh day-zhah kwee
          meaning: Yes, it’s already cooked.
        - target: Non, il faut le cuire.
          pronunciation: nohn, eel foh luh kweer
          meaning: No, it needs cooking.
    price:
      answerInput: price
      target: Le prix n’est pas affiché.
      pronunciation: luh pree neh pah zah-fee-shay
      english: The price isn’t shown.
      responses:
        - target: Je vais le scanner.
          pronunciation: zhuh veh luh skah-nay
          meaning: I’ll scan it.
        - target: C’est trois vingt.
          pronunciation: seh trwah van
          meaning: It’s three twenty.
    order-deli-weight:
      intent: order_deli_weight
      target: '{weight} {food}, s’il vous plaît.'
      pronunciation: '{weight} {food}, seel voo pleh'
      english: '{weight} of {food}, please.'
      slots: {weight: weight=200, food: deli_food}
      responses:
        - target: Il y en a un peu plus, ça va ?
          pronunciation: eel yahn nah an puh plews, sah vah
          meaning: It’s a bit over. Is that all right?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Un peu moins, s’il vous plaît.
              pronunciation: an puh mwan, seel voo pleh
              english: A little less, please.
        - target: Il ne m’en reste plus.
          pronunciation: eel nuh mahn rehst plew
          meaning: I don’t have any left.
  At the till:
    till-open:
      intent: ask_till_open
      target: Cette caisse est ouverte ?
      pronunciation: seht kehs eh too-vehrt
      english: Is this till open?
      responses:
        - target: Oui, posez vos articles.
          pronunciation: wee, poh-zay voh zahr-teekl
          meaning: Yes, put your things down.
        - target: Je ferme, passez à côté.
          pronunciation: zhuh fehrm, pah-say ah koh-tay
          meaning: I’m closing, use the next one.
    one-item:
      target: Je n’ai qu’un article, je peux passer ?
      pronunciation: zhuh nay kan nahr-teekl, zhuh puh pah-say
      english: I only have one item. May I go first?
      responses:
        - target: Je vous en prie.
          pronunciation: zhuh voo zahn pree
          meaning: Be my guest.
        - target: Désolé, je suis pressé.
          pronunciation: day-zoh-lay, zhuh swee preh-say
          meaning: Sorry, I’m in a hurry.
    loyalty:
      speakerRole: staff
      target: Vous avez la carte du magasin ?
      pronunciation: voo zah-vay lah kahrt dew mah-gah-zan
      english: Do you have a loyalty card?
      responses:
        - target: Non, je suis de passage.
          pronunciation: nohn, zhuh swee duh pah-sahzh
          meaning: No, I’m just visiting.
        - target: Oui, un instant.
          pronunciation: wee, an nan-stahn
          meaning: Yes, one moment.
    bag:
      speakerRole: staff
      target: Vous voulez un sac ?
      pronunciation: voo voo-lay an sahk
      english: Would you like a bag?
      responses:
        - target: Oui, un grand.
          pronunciation: wee, an grahn
          meaning: Yes, a large one.
        - target: Non merci, j’en ai un.
          pronunciation: nohn mehr-see, zhahn nay an
          meaning: No thanks, I have one.
    not-weighed:
      speakerRole: staff
      target: Vous n’avez pas pesé vos légumes.
      pronunciation: voo nah-vay pah puh-zay voh lay-gewm
      english: You haven’t weighed your vegetables.
      responses:
        - target: Pardon, j’y vais.
          pronunciation: pahr-dohn, zhee veh
          meaning: Sorry, I’ll go and do it.
        - target: Tant pis, je les laisse.
          pronunciation: tahn pee, zhuh lay lehs
          meaning: Never mind, I’ll leave them.
    payment:
      speakerRole: staff
      target: Vous réglez comment ?
      pronunciation: voo ray-glay koh-mahn
      english: How are you paying?
      responses:
        - target: Par carte.
          pronunciation: pahr kahrt
          meaning: By card.
        - target: En espèces.
          pronunciation: ahn nehs-pehs
          meaning: In cash.
    receipt:
      speakerRole: staff
      target: Je vous imprime le ticket ?
      pronunciation: zhuh voo zan-preem luh tee-keh
      english: Shall I print the receipt?
      responses:
        - target: Oui, s’il vous plaît.
          pronunciation: wee, seel voo pleh
          meaning: Yes, please.
        - target: Ce n’est pas la peine.
          pronunciation: suh neh pah lah pehn
          meaning: There’s no need.
    show-bag:
      speakerRole: staff
      target: Je peux voir l’intérieur de votre sac ?
      pronunciation: zhuh puh vwahr lan-tay-ryuhr duh votr sahk
      english: May I look inside your bag?
      responses:
        - target: Oui, regardez.
          pronunciation: wee, ruh-gahr-day
          meaning: Yes, have a look.
        - target: Ça, je l’ai acheté ailleurs.
          pronunciation: sah, zhuh lay ahsh-tay ah-yuhr
          meaning: I bought that somewhere else.
    remove:
      target: Finalement, je ne prends pas ça.
      pronunciation: fee-nahl-mahn, zhuh nuh prahn pah sah
      english: I won’t take this after all.
      responses:
        - target: Je l’annule.
          pronunciation: zhuh lah-newl
          meaning: I’ll take it off.
        - target: Laissez-le-moi.
          pronunciation: leh-say luh mwah
          meaning: Leave it with me.
  Bags and money:
    ask-carrier-bag:
      intent: ask_carrier_bag
      target: Un sac, s’il vous plaît.
      pronunciation: an sahk, seel voo pleh
      english: A bag, please.
      responses:
        - target: Un petit ou un grand ?
          pronunciation: an puh-tee oo an grahn
          meaning: Small or large?
          answers:
            - target: Un petit.
              pronunciation: an puh-tee
              english: A small one.
            - target: Un grand.
              pronunciation: an grahn
              english: A large one.
        - target: Ils sont payants, sous la caisse.
          pronunciation: eel sohn pay-yahn, soo lah kehs
          meaning: There’s a charge. They’re under the till.
    decline-carrier-bag:
      intent: decline_carrier_bag
      target: Je n’ai pas besoin de sac.
      pronunciation: zhuh nay pah buh-zwan duh sahk
      english: I don’t need a bag.
      responses:
        - target: Très bien.
          pronunciation: treh byan
          meaning: That’s fine.
        - target: Gardez bien le ticket.
          pronunciation: gahr-day byan luh tee-keh
          meaning: Do keep the receipt.
    large-note:
      countryCodes: [FR, BE, MC]
      target: Vous acceptez les billets de cent euros ?
      pronunciation: voo zahk-sehp-tay lay bee-yeh duh sahn tuh-roh
      english: Do you take hundred-euro notes?
      responses:
        - target: Oui, je dois le vérifier.
          pronunciation: wee, zhuh dwah luh vay-ree-fyay
          meaning: Yes, I have to check it.
        - target: Vous n’avez pas plus petit ?
          pronunciation: voo nah-vay pah plew puh-tee
          meaning: Don’t you have anything smaller?
          answers:
            - target: Si, attendez.
              pronunciation: see, ah-tahn-day
              english: Yes, hang on.
            - target: Non, je vais payer par carte.
              pronunciation: nohn, zhuh veh pay-yay pahr kahrt
              english: No, I’ll pay by card.
    pay-in-euros:
      countryCodes: [CH]
      target: Vous acceptez les euros ?
      pronunciation: voo zahk-sehp-tay lay zuh-roh
      english: Do you take euros?
      responses:
        - target: Les billets, oui, mais je rends en francs.
          pronunciation: lay bee-yeh, wee, meh zhuh rahn ahn frahn
          meaning: Notes, yes, but I give change in francs.
        - target: Non, seulement les francs.
          pronunciation: nohn, suhl-mahn lay frahn
          meaning: No, only francs.
  Problems:
    self-checkout:
      target: La caisse automatique est bloquée.
      pronunciation: lah kehs oh-toh-mah-teek eh bloh-kay
      english: The self-checkout has frozen.
      responses:
        - target: J’arrive avec mon badge.
          pronunciation: zhah-reev ah-vehk mohn bahdzh
          meaning: I’m coming with my pass.
        - target: Enlevez votre sac du plateau.
          pronunciation: ahnl-vay votr sahk dew plah-toh
          meaning: Take your bag off the tray.
    wrong-price:
      intent: report_wrong_price
      target: Ce n’était pas ce prix en rayon.
      pronunciation: suh nay-teh pah suh pree ahn ray-yohn
      english: That wasn’t the price on the shelf.
      responses:
        - target: Je fais vérifier.
          pronunciation: zhuh feh vay-ree-fyay
          meaning: I’ll have it checked.
        - target: La promotion, c’est avec la carte.
          pronunciation: lah proh-moh-syohn, seh tah-vehk lah kahrt
          meaning: The offer is for cardholders.
    twice:
      target: Vous l’avez compté deux fois.
      pronunciation: voo lah-vay kohn-tay duh fwah
      english: You’ve charged for it twice.
      responses:
        - target: Pardon, je vous rembourse.
          pronunciation: pahr-dohn, zhuh voo rahn-boors
          meaning: Sorry, I’ll refund you.
        - target: Voyez avec l’accueil.
          pronunciation: vwah-yay ah-vehk lah-kuhy
          meaning: Ask at customer services.
    declined:
      target: Ma carte ne passe pas.
      pronunciation: mah kahrt nuh pahs pah
      english: My card isn’t going through.
      responses:
        - target: Insérez-la et tapez votre code.
          pronunciation: an-say-ray lah ay tah-pay votr kod
          meaning: Insert it and enter your PIN.
        - target: Vous en avez une autre ?
          pronunciation: voo zahn nah-vay ewn ohtr
          meaning: Do you have another?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, je vais payer en espèces.
              pronunciation: nohn, zhuh veh pay-yay ahn nehs-pehs
              english: No, I’ll pay in cash.
    expired:
      target: Ce produit est périmé.
      pronunciation: suh proh-dwee eh pay-ree-may
      english: This is out of date.
      responses:
        - target: Allez en prendre un autre.
          pronunciation: ah-lay ahn prahndr an nohtr
          meaning: Go and get another.
        - target: Vous avez le ticket de caisse ?
          pronunciation: voo zah-vay luh tee-keh duh kehs
          meaning: Do you have the receipt?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, je ne l’ai plus.
              pronunciation: nohn, zhuh nuh lay plew
              english: No, I don’t have it any more.
    barrier:
      target: Comment on ouvre la barrière ?
      pronunciation: koh-mahn ohn noovr lah bah-ryehr
      english: How do I open the barrier?
      responses:
        - target: Scannez votre ticket.
          pronunciation: skah-nay votr tee-keh
          meaning: Scan your receipt.
        - target: Sans achat, c’est par là.
          pronunciation: sahn zah-shah, seh pahr lah
          meaning: If you’ve bought nothing, it’s that way.
    ask-self-checkout-help:
      intent: ask_self_checkout_help
      target: Vous pouvez m’aider à la caisse automatique ?
      pronunciation: voo poo-vay meh-day ah lah kehs oh-toh-mah-teek
      english: Could you help me with the self-checkout?
      responses:
        - target: J’arrive.
          pronunciation: zhah-reev
          meaning: I’m coming.
        - target: Elle ne prend que la carte.
          pronunciation: ehl nuh prahn kuh lah kahrt
          meaning: It only takes cards.
