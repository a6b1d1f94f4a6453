note: >-
  Greet the stallholder with “Bonjour” and let them pick the produce, unless there are bags or baskets for you to fill. Say when you plan to
  eat it and they will choose the right ripeness. Nobody haggles over food, and most markets pack up around lunchtime.
sections:
  At the stall:
    whose-turn:
      speakerRole: staff
      target: À qui le tour ?
      pronunciation: ah kee luh toor
      english: Whose turn is it?
      responses:
        - target: À moi, je crois.
          pronunciation: ah mwah, zhuh krwah
          meaning: Mine, I think.
        - target: Monsieur était là avant.
          pronunciation: muh-syuh ay-teh lah ah-vahn
          meaning: This gentleman was here first.
    help-myself:
      target: Je peux me servir ?
      pronunciation: zhuh puh muh sehr-veer
      english: Can I help myself?
      responses:
        - target: Oui, prenez un panier.
          pronunciation: wee, pruh-nay an pah-nyay
          meaning: Yes, take a basket.
        - target: Non, c’est moi qui sers.
          pronunciation: nohn, seh mwah kee sehr
          meaning: No, I’ll serve you.
    season:
      target: Qu’est-ce qui est de saison ?
      pronunciation: kehs kee eh duh seh-zohn
      english: What’s in season?
      responses:
        - target: Les abricots, ils sont superbes.
          pronunciation: lay zah-bree-koh, eel sohn sew-pehrb
          meaning: The apricots are superb.
        - target: Les poires et les noix.
          pronunciation: lay pwahr ay lay nwah
          meaning: Pears and walnuts.
    own:
      target: C’est votre production ?
      pronunciation: seh votr proh-dewk-syohn
      english: Do you grow this yourself?
      responses:
        - target: Oui, cueilli hier soir.
          pronunciation: wee, kuh-yee yehr swahr
          meaning: Yes, picked last night.
        - target: Non, ça vient d’Espagne.
          pronunciation: nohn, sah vyan dehs-pahny
          meaning: No, it comes from Spain.
    taste:
      speakerRole: staff
      target: Vous voulez goûter ?
      pronunciation: voo voo-lay goo-tay
      english: Would you like a taste?
      responses:
        - target: Volontiers !
          pronunciation: voh-lohn-tyay
          meaning: I’d love one!
        - target: Non merci, c’est gentil.
          pronunciation: nohn mehr-see, seh zhahn-tee
          meaning: No thanks, that’s kind.
    per-kilo:
      target: Le prix, c’est au kilo ?
      pronunciation: luh pree, seh toh kee-loh
      english: Is the price per kilo?
      responses:
        - target: Non, à la pièce.
          pronunciation: nohn, ah lah pyehs
          meaning: No, it’s for each one.
        - target: C’est pour cent grammes.
          pronunciation: seh poor sahn grahm
          meaning: It’s per hundred grams.
  Buying:
    tomatoes:
      target: Une livre de tomates, s’il vous plaît.
      pronunciation: ewn leevr duh toh-maht, seel voo pleh
      english: Half a kilo of tomatoes, please.
      responses:
        - target: Pour la salade ou pour cuire ?
          pronunciation: poor lah sah-lahd oo poor kweer
          meaning: For salad or cooking?
        - target: Les rondes ou les anciennes ?
          pronunciation: lay rohnd oo lay zahn-syehn
          meaning: Round or heritage ones?
    strawberries:
      target: Une barquette de fraises.
      pronunciation: ewn bahr-keht duh frehz
      english: A punnet of strawberries.
      responses:
        - target: C’est moins cher par deux.
          pronunciation: seh mwan shehr pahr duh
          meaning: They’re cheaper if you take two.
        - target: Mangez-les aujourd’hui.
          pronunciation: mahn-zhay lay oh-zhoor-dwee
          meaning: Eat them today.
    melon:
      target: Vous me choisissez un melon bien mûr ?
      pronunciation: voo muh shwah-zee-say an muh-lohn byan mewr
      english: Will you pick me a nice ripe melon?
      responses:
        - target: Sentez-moi celui-là !
          pronunciation: sahn-tay mwah suh-lwee lah
          meaning: Just smell this one!
        - target: Il leur faut encore deux jours.
          pronunciation: eel luhr foh ahn-kor duh zhoor
          meaning: They need two more days.
    when:
      speakerRole: staff
      target: C’est pour manger quand ?
      pronunciation: seh poor mahn-zhay kahn
      english: When will you be eating it?
      responses:
        - target: Ce midi.
          pronunciation: suh mee-dee
          meaning: This lunchtime.
        - target: Dans deux ou trois jours.
          pronunciation: dahn duh oo trwah zhoor
          meaning: In two or three days.
    bit-over:
      speakerRole: staff
      target: Il y en a un peu plus, je laisse ?
      pronunciation: eel yahn nah an puh plews, zhuh lehs
      english: It’s a bit over. Shall I leave it?
      responses:
        - target: Oui, laissez.
          pronunciation: wee, leh-say
          meaning: Yes, leave it.
        - target: Un peu moins, s’il vous plaît.
          pronunciation: an puh mwan, seel voo pleh
          meaning: A little less, please.
    olives:
      target: Une petite louche d’olives.
      pronunciation: ewn puh-teet loosh doh-leev
      english: A small scoop of olives.
      responses:
        - target: À l’ail ou aux herbes ?
          pronunciation: ah lahy oo oh zehrb
          meaning: Garlic or herb?
        - target: Je vous fais un mélange ?
          pronunciation: zhuh voo feh an may-lahnzh
          meaning: Shall I do you a mixture?
    chicken:
      target: Un demi-poulet rôti, s’il vous plaît.
      pronunciation: an duh-mee poo-leh roh-tee, seel voo pleh
      english: Half a roast chicken, please.
      responses:
        - target: Avec des pommes de terre ?
          pronunciation: ah-vehk day pom duh tehr
          meaning: With potatoes?
        - target: Ils sont tous réservés.
          pronunciation: eel sohn toos ray-zehr-vay
          meaning: They’re all reserved.
    fillet:
      target: Vous pouvez lever les filets ?
      pronunciation: voo poo-vay luh-vay lay fee-leh
      english: Could you fillet it?
      responses:
        - target: Oui, je laisse la peau ?
          pronunciation: wee, zhuh lehs lah poh
          meaning: Yes, shall I leave the skin on?
        - target: Il est meilleur entier.
          pronunciation: eel eh meh-yuhr ahn-tyay
          meaning: It’s better whole.
    sausage:
      target: Ce saucisson est pur porc ?
      pronunciation: suh soh-see-sohn eh pewr por
      english: Is this saucisson all pork?
      responses:
        - target: Oui, séché en montagne.
          pronunciation: wee, say-shay ahn mohn-tahny
          meaning: Yes, dried in the mountains.
        - target: Non, il y a du sanglier.
          pronunciation: nohn, eel yah dew sahn-glee-yay
          meaning: No, there’s wild boar in it.
    for-two:
      target: Il en faut combien pour deux ?
      pronunciation: eel ahn foh kohn-byan poor duh
      english: How much do I need for two?
      responses:
        - target: Trois cents grammes.
          pronunciation: trwah sahn grahm
          meaning: Three hundred grams.
        - target: Deux bonnes poignées.
          pronunciation: duh bon pwah-nyay
          meaning: Two good handfuls.
    cook:
      target: Ça se cuisine comment ?
      pronunciation: sah suh kwee-zeen koh-mahn
      english: How do you cook this?
      responses:
        - target: À la poêle, avec du beurre.
          pronunciation: ah lah pwahl, ah-vehk dew buhr
          meaning: In a pan, with butter.
        - target: Ça se mange cru.
          pronunciation: sah suh mahnzh krew
          meaning: You eat it raw.
  Paying:
    weigh-first:
      target: Vous pouvez le peser et me dire le prix ?
      pronunciation: voo poo-vay luh puh-zay ay muh deer luh pree
      english: Could you weigh it and tell me the price?
      responses:
        - target: Ça ferait neuf euros.
          pronunciation: sah fuh-reh nuhf uh-roh
          meaning: It would be nine euros.
        - target: Douze euros. Je coupe plus petit ?
          pronunciation: dooz uh-roh, zhuh koop plew puh-tee
          meaning: Twelve euros. Shall I cut a smaller piece?
    card:
      target: Vous prenez la carte sur le stand ?
      pronunciation: voo pruh-nay lah kahrt sewr luh stahnd
      english: Does this stall take cards?
      responses:
        - target: À partir de dix euros.
          pronunciation: ah pahr-teer duh dee zuh-roh
          meaning: From ten euros.
        - target: Non, il y a un distributeur sur la place.
          pronunciation: nohn, eel yah an dees-tree-bew-tuhr sewr lah plahs
          meaning: No, there’s a cash machine in the square.
    own-bag:
      target: Pas de sachet, j’ai mon cabas.
      pronunciation: pah duh sah-sheh, zhay mohn kah-bah
      english: No bag, I have my own.
      responses:
        - target: Passez-le-moi.
          pronunciation: pah-say luh mwah
          meaning: Pass it over.
        - target: Gardez les pêches sur le dessus.
          pronunciation: gahr-day lay pehsh sewr luh duh-sew
          meaning: Keep the peaches on top.
    days:
      target: Vous êtes là quels jours ?
      pronunciation: voo zeht lah kehl zhoor
      english: Which days are you here?
      responses:
        - target: Le mardi et le samedi.
          pronunciation: luh mahr-dee ay luh sahm-dee
          meaning: Tuesdays and Saturdays.
        - target: Tous les matins, sauf le lundi.
          pronunciation: too lay mah-tan, sohf luh lan-dee
          meaning: Every morning except Monday.
    photo:
      target: Je peux photographier votre étal ?
      pronunciation: zhuh puh foh-toh-grah-fyay votr ay-tahl
      english: May I photograph your stall?
      responses:
        - target: Oui, mais sans moi !
          pronunciation: wee, meh sahn mwah
          meaning: Yes, but leave me out!
        - target: Je préfère pas.
          pronunciation: zhuh pray-fehr pah
          meaning: I’d rather you didn’t.
