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
      intent: ask_pick_own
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
      intent: ask_in_season
      target: Qu’est-ce qui est de saison ?
      pronunciation: kehs kee eh duh seh-zohn
      english: What’s in season?
      responses:
        - target: Les abricots, ils sont superbes.
          pronunciation: lay zah-bree-koh, eel sohn sew-pehrb
          meaning: Apricots. They’re superb.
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
          meaning: No thanks, but that’s kind of you.
    per-kilo:
      target: Le prix, c’est au kilo ?
      pronunciation: luh pree, seh toh kee-loh
      english: Is the price per kilo?
      responses:
        - target: Non, à la pièce.
          pronunciation: nohn, ah lah pyehs
          meaning: No, they’re priced individually.
        - target: Non, c’est pour cent grammes.
          pronunciation: nohn, seh poor sahn grahm
          meaning: No, it’s per hundred grams.
    ask-what-is-this:
      intent: ask_what_is_this
      target: Ça s’appelle comment ?
      pronunciation: sah sah-pehl koh-mahn
      english: What’s this called?
      responses:
        - target: C’est écrit sur l’ardoise.
          pronunciation: seh tay-kree sewr lahr-dwahz
          meaning: It’s written on the chalkboard.
        - target: Ce sont des blettes.
          pronunciation: suh sohn day bleht
          meaning: That’s chard.
    ask-taste:
      intent: ask_taste
      target: Je peux goûter ?
      pronunciation: zhuh puh goo-tay
      english: May I have a taste?
      responses:
        - target: Bien sûr, tenez.
          pronunciation: byan sewr, tuh-nay
          meaning: Of course, here you are.
        - target: Pas ceux-là, désolé.
          pronunciation: pah suh lah, day-zoh-lay
          meaning: Not those, sorry.
    ask-price-per-kilo:
      intent: ask_price_per_kilo
      target: C’est combien le kilo ?
      pronunciation: seh kohn-byan luh kee-loh
      english: How much is a kilo?
      responses:
        - target: Quatre cinquante le kilo.
          pronunciation: kahtr san-kahnt luh kee-loh
          meaning: Four fifty a kilo.
        - target: Ça se vend à la pièce.
          pronunciation: sah suh vahn ah lah pyehs
          meaning: They’re sold individually.
    ask-ripe:
      intent: ask_ripe
      target: Ils sont mûrs ?
      pronunciation: eel sohn mewr
      english: Are they ripe?
      responses:
        - target: Oui, à manger aujourd’hui.
          pronunciation: wee, ah mahn-zhay oh-zhoor-dwee
          meaning: Yes, to eat today.
        - target: Attendez deux jours.
          pronunciation: ah-tahn-day duh zhoor
          meaning: Give them two days.
    ask-local-produce:
      intent: ask_local_produce
      target: Ça vient de la région ?
      pronunciation: sah vyan duh lah ray-zhyohn
      english: Is it from around here?
      responses:
        - target: Oui, c’est produit à vingt kilomètres d’ici.
          pronunciation: wee, seh proh-dwee ah van kee-loh-mehtr dee-see
          meaning: Yes, it’s produced twenty kilometres from here.
        - target: Non, c’est importé.
          pronunciation: nohn, seh tan-por-tay
          meaning: No, it’s imported.
    ask-handmade:
      intent: ask_handmade
      target: C’est fait à la main ?
      pronunciation: seh feh ah lah man
      english: Is it handmade?
      responses:
        - target: Oui, dans mon atelier.
          pronunciation: wee, dahn mohn nah-tuh-lyay
          meaning: Yes, in my workshop.
        - target: Non, pas ce modèle.
          pronunciation: nohn, pah suh moh-dehl
          meaning: No, not this one.
  Buying:
    tomatoes:
      intent: buy_by_weight
      target: '{weight} {food}, s’il vous plaît.'
      pronunciation: '{weight} {food}, seel voo pleh'
      english: '{weight} of {food}, please.'
      slots: {weight: weight, food: produce}
      responses:
        - target: Comme ça, ça ira ?
          pronunciation: kom sah, sah ee-rah
          meaning: Will this do?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Un peu plus, s’il vous plaît.
              pronunciation: an puh plews, seel voo pleh
              english: A little more, please.
            - target: Un peu moins, s’il vous plaît.
              pronunciation: an puh mwan, seel voo pleh
              english: A little less, please.
        - target: Il ne m’en reste pas assez.
          pronunciation: eel nuh mahn rehst pah ah-say
          meaning: I don’t have enough left.
    strawberries:
      target: Une barquette de fraises, s’il vous plaît.
      pronunciation: ewn bahr-keht duh frehz, seel voo pleh
      english: A punnet of strawberries, please.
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
    for-two:
      answerInput: number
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
    buy-by-count:
      intent: buy_by_count
      target: J’en voudrais {count}, s’il vous plaît.
      pronunciation: zhahn voo-dreh {count}, seel voo pleh
      english: I’d like {count} of these, please.
      slots: {count: count}
      responses:
        - target: Voilà. Et avec ça ?
          pronunciation: vwah-lah, ay ah-vehk sah
          meaning: There you are. Anything else?
          answers:
            - target: Ce sera tout, merci.
              pronunciation: suh suh-rah too, mehr-see
              english: That’s all, thanks.
            - target: Ça aussi, s’il vous plaît.
              pronunciation: sah oh-see, seel voo pleh
              english: That too, please.
        - target: C’est vendu par lot.
          pronunciation: seh vahn-dew pahr loh
          meaning: They’re sold in packs.
    ask-little-more:
      intent: ask_little_more
      target: Un peu plus, s’il vous plaît.
      pronunciation: an puh plews, seel voo pleh
      english: A little more, please.
      responses:
        - target: Voilà, j’en rajoute.
          pronunciation: vwah-lah, zhahn rah-zhoot
          meaning: There, I’ve added some.
        - target: C’est tout ce qu’il me reste.
          pronunciation: seh too suh keel muh rehst
          meaning: That’s all I have left.
    ask-little-less:
      intent: ask_little_less
      target: Un peu moins, s’il vous plaît.
      pronunciation: an puh mwan, seel voo pleh
      english: A little less, please.
      responses:
        - target: J’en enlève.
          pronunciation: zhahn nahn-lehv
          meaning: I’ll take some out.
        - target: Je ne peux pas couper plus petit.
          pronunciation: zhuh nuh puh pah koo-pay plew puh-tee
          meaning: I can’t cut it any smaller.
    say-enough:
      intent: say_enough
      target: Ça ira comme ça, merci.
      pronunciation: sah ee-rah kom sah, mehr-see
      english: That’s enough, thank you.
      responses:
        - target: Je vous pèse ça.
          pronunciation: zhuh voo pehz sah
          meaning: I’ll weigh it for you.
        - target: Ça fait six vingt.
          pronunciation: sah feh see van
          meaning: That’s six twenty.
  Meat, fish and cheese:
    chicken:
      target: Un demi-poulet rôti, s’il vous plaît.
      pronunciation: an duh-mee poo-leh roh-tee, seel voo pleh
      english: Half a roast chicken, please.
      responses:
        - target: Avec des pommes de terre ?
          pronunciation: ah-vehk day pom duh tehr
          meaning: With potatoes?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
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
          answers:
            - target: Oui, laissez-la.
              pronunciation: wee, leh-say lah
              english: Yes, leave it on.
            - target: Non, enlevez-la.
              pronunciation: nohn, ahnl-vay lah
              english: No, take it off.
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
    olives:
      target: Une petite louche d’olives, s’il vous plaît.
      pronunciation: ewn puh-teet loosh doh-leev, seel voo pleh
      english: A small scoop of olives, please.
      responses:
        - target: À l’ail ou aux herbes ?
          pronunciation: ah lahy oo oh zehrb
          meaning: With garlic or with herbs?
          answers:
            - target: À l’ail.
              pronunciation: ah lahy
              english: With garlic.
            - target: Aux herbes.
              pronunciation: oh zehrb
              english: With herbs.
        - target: Je vous fais un mélange ?
          pronunciation: zhuh voo feh an may-lahnzh
          meaning: Shall I do you a mixture?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    buy-cheese-piece:
      intent: buy_cheese_piece
      target: Un petit morceau de ce fromage, s’il vous plaît.
      pronunciation: an puh-tee mor-soh duh suh froh-mahzh, seel voo pleh
      english: A small piece of that cheese, please.
      responses:
        - target: Je coupe ici ?
          pronunciation: zhuh koop ee-see
          meaning: Shall I cut here?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Un peu moins, s’il vous plaît.
              pronunciation: an puh mwan, seel voo pleh
              english: A little less, please.
        - target: Celui-là se vend entier.
          pronunciation: suh-lwee lah suh vahn ahn-tyay
          meaning: That one is sold whole.
    ask-pasteurised:
      intent: ask_pasteurised
      target: C’est au lait pasteurisé ?
      pronunciation: seh toh leh pahs-tuh-ree-zay
      english: Is it made with pasteurised milk?
      responses:
        - target: Oui, il est pasteurisé.
          pronunciation: wee, eel eh pahs-tuh-ree-zay
          meaning: Yes, it’s pasteurised.
        - target: Non, c’est au lait cru.
          pronunciation: nohn, seh toh leh krew
          meaning: No, it’s made with raw milk.
  Paying:
    weigh-first:
      answerInput: price
      target: Vous pouvez le peser et me dire le prix ?
      pronunciation: voo poo-vay luh puh-zay ay muh deer luh pree
      english: Could you weigh it and tell me the price?
      responses:
        - target: Ça ferait neuf cinquante.
          pronunciation: sah fuh-reh nuhf san-kahnt
          meaning: It would be nine fifty.
        - target: Douze tout rond. Je coupe plus petit ?
          pronunciation: dooz too rohn, zhuh koop plew puh-tee
          meaning: Twelve exactly. Shall I cut a smaller piece?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, c’est bien comme ça.
              pronunciation: nohn, seh byan kom sah
              english: No, that’s fine.
    card:
      target: Vous prenez la carte sur le stand ?
      pronunciation: voo pruh-nay lah kahrt sewr luh stahnd
      english: Does this stall take cards?
      responses:
        - countryCodes: [FR, BE, MC]
          target: Oui, à partir de dix euros.
          pronunciation: wee, ah pahr-teer duh dee zuh-roh
          meaning: Yes, for ten euros or more.
        - target: Non, il y a un distributeur sur la place.
          pronunciation: nohn, eel yah an dees-tree-bew-tuhr sewr lah plahs
          meaning: No, there’s a cash machine in the square.
        - countryCodes: [CH]
          target: Oui, à partir de dix francs.
          pronunciation: wee, ah pahr-teer duh dee frahn
          meaning: Yes, for ten francs or more.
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
    offer-price:
      intent: offer_price
      countryCodes: [FR, BE, MC]
      target: Vous me le faites à {sum} ?
      pronunciation: voo muh luh feht ah {sum}
      english: Would you take {sum}?
      slots: {sum: euros}
      responses:
        - target: Allez, d’accord.
          pronunciation: ah-lay, dah-kor
          meaning: Go on, then.
        - target: Non, je ne peux pas descendre autant.
          pronunciation: nohn, zhuh nuh puh pah day-sahndr oh-tahn
          meaning: No, I can’t go that low.
    offer-price-francs:
      intent: offer_price
      countryCodes: [CH]
      target: Vous me le laissez à {sum} ?
      pronunciation: voo muh luh leh-say ah {sum}
      english: Would you take {sum}?
      slots: {sum: francs}
      responses:
        - target: D’accord, ça joue.
          pronunciation: dah-kor, sah zhoo
          meaning: All right, it’s a deal.
        - target: Non, les prix sont fixes.
          pronunciation: nohn, lay pree sohn feeks
          meaning: No, the prices are fixed.
    say-too-expensive:
      intent: say_too_expensive
      target: C’est trop cher pour moi.
      pronunciation: seh troh shehr poor mwah
      english: That’s too expensive for me.
      responses:
        - target: J’ai moins cher ici.
          pronunciation: zhay mwan shehr ee-see
          meaning: I have cheaper ones here.
        - target: C’est mon dernier prix.
          pronunciation: seh mohn dehr-nyay pree
          meaning: That’s my final price.
    ask-pack-for-travel:
      intent: ask_pack_for_travel
      target: Vous pouvez l’emballer pour le voyage ?
      pronunciation: voo poo-vay lahn-bah-lay poor luh vwah-yahzh
      english: Can you wrap it for the journey?
      responses:
        - target: Oui, je vous l’emballe bien.
          pronunciation: wee, zhuh voo lahn-bahl byan
          meaning: Yes, I’ll wrap it well.
        - target: Je n’ai que du papier.
          pronunciation: zhuh nay kuh dew pah-pyay
          meaning: I only have paper.
