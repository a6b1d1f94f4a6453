note: >-
  Say “Bonjour”, then tell the cheesemonger how many people you are feeding and when. Do not touch the cheeses, and show the size you want
  with your fingers. “Au lait cru” means unpasteurised. Check your country’s import rules before buying cheese to take home.
sections:
  Choosing:
    mild-or-strong:
      speakerRole: staff
      target: Vous les aimez doux ou forts ?
      pronunciation: voo lay zeh-may doo oo for
      english: Do you like them mild or strong?
      responses:
        - target: Plutôt doux.
          pronunciation: plew-toh doo
          meaning: On the mild side.
        - target: Avec du caractère.
          pronunciation: ah-vehk dew kah-rahk-tehr
          meaning: With some character.
    milk:
      speakerRole: staff
      target: Vache, chèvre ou brebis ?
      pronunciation: vahsh, shehvr oo bruh-bee
      english: Cow’s, goat’s or sheep’s?
      responses:
        - target: Un de chaque.
          pronunciation: an duh shahk
          meaning: One of each.
        - target: Tout sauf du chèvre.
          pronunciation: too sohf dew shehvr
          meaning: Anything but goat’s cheese.
    board:
      isKeyPhrase: true
      target: Je voudrais un plateau pour {people}.
      pronunciation: zhuh voo-dreh an plah-toh poor {people}
      english: I’d like a cheeseboard for {people}.
      slots: {people: people=4}
      responses:
        - target: Pour la fin du repas ou en plat principal ?
          pronunciation: poor lah fan dew ruh-pah oo ahn plah pran-see-pahl
          meaning: For the end of the meal or as the main course?
          answers:
            - target: Pour la fin du repas.
              pronunciation: poor lah fan dew ruh-pah
              english: For the end of the meal.
            - target: En plat principal.
              pronunciation: ahn plah pran-see-pahl
              english: As the main course.
        - target: Trois fromages, ça suffira.
          pronunciation: trwah froh-mahzh, sah sew-fee-rah
          meaning: Three cheeses will be enough.
    best-now:
      target: Lequel est le meilleur en ce moment ?
      pronunciation: luh-kehl eh luh meh-yuhr ahn suh moh-mahn
      english: Which is best just now?
      responses:
        - target: Le mont d’or, c’est la saison.
          pronunciation: luh mohn dor, seh lah seh-zohn
          meaning: The Mont d’Or, it’s in season.
        - target: Les petits chèvres.
          pronunciation: lay puh-tee shehvr
          meaning: The little goat’s cheeses.
    local:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Vous avez un fromage de la région ?
      pronunciation: voo zah-vay an froh-mahzh duh lah ray-zhyohn
      english: Do you have a cheese from this region?
      responses:
        - target: Oui, cette tomme fermière.
          pronunciation: wee, seht tom fehr-myehr
          meaning: Yes, this farmhouse tomme.
        - target: Oui, toute cette rangée.
          pronunciation: wee, toot seht rahn-zhay
          meaning: Yes, this whole row.
    taste:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Je pourrais en goûter un petit bout ?
      pronunciation: zhuh poo-reh ahn goo-tay an puh-tee boo
      english: Could I taste a little piece?
      responses:
        - target: Tenez, une lamelle.
          pronunciation: tuh-nay, ewn lah-mehl
          meaning: Here’s a sliver.
        - target: Pas celui-là, il se vend entier.
          pronunciation: pah suh-lwee lah, eel suh vahn ahn-tyay
          meaning: Not that one, it’s sold whole.
    raw:
      isKeyPhrase: true
      target: Il est au lait cru ?
      pronunciation: eel eh toh leh krew
      english: Is it made with raw milk?
      responses:
        - target: Oui, il est au lait cru.
          pronunciation: wee, eel eh toh leh krew
          meaning: Yes, it’s made with raw milk.
        - target: Non, il est pasteurisé.
          pronunciation: nohn, eel eh pahs-tuh-ree-zay
          meaning: No, it’s pasteurised.
    pregnant:
      target: Lesquels conviennent à une femme enceinte ?
      pronunciation: lay-kehl kohn-vyehn ah ewn fahm ahn-sant
      english: Which are suitable in pregnancy?
      responses:
        - target: Les pâtes pressées cuites, sans la croûte.
          pronunciation: lay paht preh-say kweet, sahn lah kroot
          meaning: The hard cooked cheeses, without the rind.
        - target: Évitez les pâtes molles et les bleus.
          pronunciation: ay-vee-tay lay paht mol ay lay bluh
          meaning: Avoid the soft and blue ones.
    rennet:
      dietaryRestriction: vegetarian
      target: Celui-ci est fait sans présure animale ?
      pronunciation: suh-lwee see eh feh sahn pray-zewr ah-nee-mahl
      english: Is this one made without animal rennet?
      responses:
        - target: Sa présure est végétale.
          pronunciation: sah pray-zewr eh vay-zhay-tahl
          meaning: Its rennet is plant-based.
          suitability: unknown
        - target: Il contient de la présure de veau.
          pronunciation: eel kohn-tyan duh lah pray-zewr duh voh
          meaning: It contains calf rennet.
          suitability: unsuitable
        - target: Le producteur ne le précise pas.
          pronunciation: luh proh-dewk-tuhr nuh luh pray-seez pah
          meaning: The maker doesn’t say.
          suitability: unknown
  Buying:
    comte:
      target: Un morceau de comté, s’il vous plaît.
      pronunciation: an mor-soh duh kohn-tay, seel voo pleh
      english: A piece of Comté, please.
      responses:
        - target: Jeune ou vieux ?
          pronunciation: zhuhn oo vyuh
          meaning: Young or aged?
          answers:
            - target: Jeune, s’il vous plaît.
              pronunciation: zhuhn, seel voo pleh
              english: Young, please.
            - target: Vieux, s’il vous plaît.
              pronunciation: vyuh, seel voo pleh
              english: Aged, please.
        - target: Douze ou vingt-quatre mois ?
          pronunciation: dooz oo vant-kahtr mwah
          meaning: Twelve or twenty-four months?
          answers:
            - target: Douze mois.
              pronunciation: dooz mwah
              english: Twelve months.
            - target: Vingt-quatre mois.
              pronunciation: vant-kahtr mwah
              english: Twenty-four months.
    like-this:
      speakerRole: staff
      target: Comme ça, ou plus gros ?
      pronunciation: kom sah, oo plew groh
      english: Like this, or bigger?
      responses:
        - target: Comme ça, très bien.
          pronunciation: kom sah, treh byan
          meaning: That’s fine like that.
        - target: La moitié seulement.
          pronunciation: lah mwah-tyay suhl-mahn
          meaning: Only half that.
    camembert:
      target: Un camembert bien fait, pour ce soir.
      pronunciation: an kah-mahn-behr byan feh, poor suh swahr
      english: A ripe Camembert, for tonight.
      responses:
        - target: Celui-ci est fait à cœur.
          pronunciation: suh-lwee see eh feh ah kuhr
          meaning: This one’s ripe right through.
        - target: Ils sont un peu jeunes, prenez du brie.
          pronunciation: eel sohn tan puh zhuhn, pruh-nay dew bree
          meaning: They’re a bit young, have some Brie.
    goat:
      target: Je cherche un chèvre crémeux.
      pronunciation: zhuh shehrsh an shehvr kray-muh
      english: I’m after a creamy goat’s cheese.
      responses:
        - target: Ce rocamadour est parfait.
          pronunciation: suh roh-kah-mah-door eh pahr-feh
          meaning: This Rocamadour is perfect.
        - target: Nature ou cendré ?
          pronunciation: nah-tewr oo sahn-dray
          meaning: Plain or ash-coated?
          answers:
            - target: Nature, s’il vous plaît.
              pronunciation: nah-tewr, seel voo pleh
              english: Plain, please.
            - target: Cendré, s’il vous plaît.
              pronunciation: sahn-dray, seel voo pleh
              english: Ash-coated, please.
    blue:
      target: Il me faudrait un bleu pas trop fort.
      pronunciation: eel muh foh-dreh an bluh pah troh for
      english: I need a blue that’s not too strong.
      responses:
        - target: La fourme d’Ambert.
          pronunciation: lah foorm dahn-behr
          meaning: Fourme d’Ambert.
        - target: Évitez le roquefort, alors.
          pronunciation: ay-vee-tay luh rok-for, ah-lor
          meaning: Avoid the Roquefort, then.
    raclette:
      target: Du fromage à raclette pour {people}, s’il vous plaît.
      pronunciation: dew froh-mahzh ah rah-kleht poor {people}, seel voo pleh
      english: Raclette cheese for {people}, please.
      slots: {people: people=6}
      responses:
        - target: Je vous le tranche ?
          pronunciation: zhuh voo luh trahnsh
          meaning: Shall I slice it?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Nature ou fumé ?
          pronunciation: nah-tewr oo few-may
          meaning: Plain or smoked?
          answers:
            - target: Nature, s’il vous plaît.
              pronunciation: nah-tewr, seel voo pleh
              english: Plain, please.
            - target: Fumé, s’il vous plaît.
              pronunciation: few-may, seel voo pleh
              english: Smoked, please.
    butter:
      target: Vous avez du beurre à la motte ?
      pronunciation: voo zah-vay dew buhr ah lah mot
      english: Do you sell butter cut from the block?
      responses:
        - target: Oui, doux ou salé.
          pronunciation: wee, doo oo sah-lay
          meaning: Yes, unsalted or salted.
        - target: Seulement en plaquette.
          pronunciation: suhl-mahn ahn plah-keht
          meaning: Only in packets.
  Serving and keeping:
    rind:
      target: La croûte se mange ?
      pronunciation: lah kroot suh mahnzh
      english: Can you eat the rind?
      responses:
        - target: Oui, c’est le meilleur.
          pronunciation: wee, seh luh meh-yuhr
          meaning: Yes, it’s the best bit.
        - target: Non, enlevez-la.
          pronunciation: nohn, ahnl-vay lah
          meaning: No, cut it off.
    order:
      target: On les mange dans quel ordre ?
      pronunciation: ohn lay mahnzh dahn kehl ordr
      english: What order do we eat them in?
      responses:
        - target: Du plus doux au plus fort.
          pronunciation: dew plew doo oh plew for
          meaning: From mildest to strongest.
        - target: Finissez par le bleu.
          pronunciation: fee-nee-say pahr luh bluh
          meaning: Finish with the blue.
    wine:
      target: On boit quoi avec ce fromage ?
      pronunciation: ohn bwah kwah ah-vehk suh froh-mahzh
      english: What do you drink with this cheese?
      responses:
        - target: Un blanc sec.
          pronunciation: an blahn sehk
          meaning: A dry white.
        - target: Essayez un cidre brut.
          pronunciation: ay-say-yay an seedr brewt
          meaning: Try a dry cider.
    vacuum:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Vous pouvez le mettre sous vide ?
      pronunciation: voo poo-vay luh mehtr soo veed
      english: Can you vacuum-pack it?
      responses:
        - target: Oui, c’est pour voyager ?
          pronunciation: wee, seh poor vwah-yah-zhay
          meaning: Yes, is it for a journey?
          answers:
            - target: Oui, en avion.
              pronunciation: wee, ahn nah-vyohn
              english: Yes, by plane.
            - target: Oui, en train ou en voiture.
              pronunciation: wee, ahn tran oo ahn vwah-tewr
              english: Yes, by train or car.
        - target: Il est trop coulant pour ça.
          pronunciation: eel eh troh koo-lahn poor sah
          meaning: It’s too runny for that.
    no-fridge:
      target: Il tiendra une journée sans frigo ?
      pronunciation: eel tyan-drah ewn zhoor-nay sahn free-goh
      english: Will it last a day without a fridge?
      responses:
        - target: Oui, à l’abri du soleil.
          pronunciation: wee, ah lah-bree dew soh-lehy
          meaning: Yes, out of the sun.
        - target: Non, prenez un sac isotherme.
          pronunciation: nohn, pruh-nay an sahk ee-zoh-tehrm
          meaning: No, get a cool bag.
    anything-with:
      speakerRole: staff
      target: Un peu de confiture pour aller avec ?
      pronunciation: an puh duh kohn-fee-tewr poor ah-lay ah-vehk
      english: Some jam to go with it?
      responses:
        - target: Oui, à la figue.
          pronunciation: wee, ah lah feeg
          meaning: Yes, fig.
        - target: Non merci, juste le fromage.
          pronunciation: nohn mehr-see, zhewst luh froh-mahzh
          meaning: No thanks, just the cheese.
