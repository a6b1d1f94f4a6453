note: >-
  Say “Bonjour” before anything else. You can usually take any table that is not laid for a meal, and a waiter will come to you. Service is
  included, and nobody calls the waiter “garçon”.
countryNotes:
  - countryCodes: [FR, MC]
    text: >-
      “Un café” is an espresso, and it often costs less at the counter.
  - countryCodes: [BE]
    text: >-
      In Belgium “un café” is a longer cup, often with a biscuit, so ask for “un espresso” if you want it short. A milky coffee is “un lait
      russe”.
  - countryCodes: [CH]
    text: >-
      In Switzerland “un café” is a longer cup with a pot of cream, so ask for “un espresso” if you want it short. A milky coffee is “un
      renversé”.
sections:
  Arriving:
    terrace:
      target: Une table en terrasse, s’il vous plaît.
      pronunciation: ewn tahbl ahn teh-rahs, seel voo pleh
      english: A table on the terrace, please.
      responses:
        - target: Installez-vous, j’arrive.
          pronunciation: an-stah-lay voo, zhah-reev
          meaning: Take a seat, I’ll be right there.
        - target: Il ne reste de la place qu’à l’intérieur.
          pronunciation: eel nuh rehst duh lah plahs kah lan-tay-ryuhr
          meaning: There’s only room inside.
    eat-or-drink:
      speakerRole: staff
      target: C’est pour manger ou boire un verre ?
      pronunciation: seh poor mahn-zhay oo bwahr an vehr
      english: Are you eating or having a drink?
      responses:
        - target: Juste pour boire un verre.
          pronunciation: zhewst poor bwahr an vehr
          meaning: Just a drink.
        - target: Pour manger, s’il vous plaît.
          pronunciation: poor mahn-zhay, seel voo pleh
          meaning: To eat, please.
    sit-here:
      target: Bonjour, on peut s’asseoir ici ?
      pronunciation: bohn-zhoor, ohn puh sah-swahr ee-see
      english: Hello, can we sit here?
      responses:
        - target: Allez-y, je débarrasse.
          pronunciation: ah-lay zee, zhuh day-bah-rahs
          meaning: Go ahead, I’ll clear it.
        - target: Ici, c’est pour déjeuner.
          pronunciation: ee-see, seh poor day-zhuh-nay
          meaning: These tables are for lunch.
    counter:
      target: Je peux le prendre au comptoir ?
      pronunciation: zhuh puh luh prahndr oh kohn-twahr
      english: Can I have it at the counter?
      responses:
        - target: Oui, mettez-vous là.
          pronunciation: wee, meh-tay voo lah
          meaning: Yes, stand just there.
        - target: On ne sert qu’à table.
          pronunciation: ohn nuh sehr kah tahbl
          meaning: We only serve at tables.
    table-service:
      intent: ask_order_at_counter
      target: Vous servez à table ?
      pronunciation: voo sehr-vay ah tahbl
      english: Is it table service?
      responses:
        - target: Oui, asseyez-vous.
          pronunciation: wee, ah-say-yay voo
          meaning: Yes, sit down.
        - target: Non, on commande au bar.
          pronunciation: nohn, ohn koh-mahnd oh bahr
          meaning: No, you order at the bar.
    shade:
      target: Vous avez une place à l’ombre ?
      pronunciation: voo zah-vay ewn plahs ah lohnbr
      english: Have you got a seat in the shade?
      responses:
        - target: Là, sous le parasol.
          pronunciation: lah, soo luh pah-rah-sol
          meaning: There, under the parasol.
        - target: Tout est au soleil, désolé.
          pronunciation: too teh toh soh-lehy, day-zoh-lay
          meaning: They’re all in the sun, sorry.
    chair:
      intent: ask_seat_free
      target: Cette chaise est libre ?
      pronunciation: seht shehz eh leebr
      english: Is this chair free?
      responses:
        - target: Oui, prenez-la.
          pronunciation: wee, pruh-nay lah
          meaning: Yes, take it.
        - target: Non, j’attends quelqu’un.
          pronunciation: nohn, zhah-tahn kehl-kan
          meaning: No, I’m waiting for someone.
  Coffee:
    what-can-i-get-you:
      speakerRole: staff
      target: Qu’est-ce que je vous sers ?
      pronunciation: kehs kuh zhuh voo sehr
      english: What can I get you?
      responses:
        - target: Un café, s’il vous plaît.
          pronunciation: an kah-fay, seel voo pleh
          meaning: An espresso, please.
        - target: Encore une minute, merci.
          pronunciation: ahn-kor ewn mee-newt, mehr-see
          meaning: One more minute, thanks.
    espresso:
      intent: order_espresso
      countryCodes: [FR, MC]
      target: Un café et un verre d’eau, s’il vous plaît.
      pronunciation: an kah-fay ay an vehr doh, seel voo pleh
      english: An espresso and a glass of water, please.
      responses:
        - target: Serré ou allongé ?
          pronunciation: seh-ray oo ah-lohn-zhay
          meaning: Short or long?
          answers:
            - target: Serré, s’il vous plaît.
              pronunciation: seh-ray, seel voo pleh
              english: Short, please.
            - target: Allongé, s’il vous plaît.
              pronunciation: ah-lohn-zhay, seel voo pleh
              english: Long, please.
        - target: Je vous apporte ça.
          pronunciation: zhuh voo zah-port sah
          meaning: I’ll bring that over.
    white-coffee:
      intent: order_milky_coffee
      countryCodes: [FR, MC]
      target: Un café crème, s’il vous plaît.
      pronunciation: an kah-fay krehm, seel voo pleh
      english: A white coffee, please.
      responses:
        - target: Petit ou grand ?
          pronunciation: puh-tee oo grahn
          meaning: Small or large?
          answers:
            - target: Un petit.
              pronunciation: an puh-tee
              english: A small one.
            - target: Un grand.
              pronunciation: an grahn
              english: A large one.
        - target: Un croissant avec ?
          pronunciation: an krwah-sahn ah-vehk
          meaning: A croissant with it?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    long-black:
      intent: order_black_coffee
      target: Je vais prendre un allongé.
      pronunciation: zhuh veh prahndr an nah-lohn-zhay
      english: I’ll have a long black coffee.
      responses:
        - target: Avec du lait à côté ?
          pronunciation: ah-vehk dew leh ah koh-tay
          meaning: With milk on the side?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Un allongé, ça marche.
          pronunciation: an nah-lohn-zhay, sah mahrsh
          meaning: One long coffee, coming up.
    noisette:
      countryCodes: [FR, MC]
      target: Une noisette pour moi.
      pronunciation: ewn nwah-zeht poor mwah
      english: An espresso with a dash of milk for me.
      responses:
        - target: Lait chaud ou froid ?
          pronunciation: leh shoh oo frwah
          meaning: Hot or cold milk?
          answers:
            - target: Chaud, s’il vous plaît.
              pronunciation: shoh, seel voo pleh
              english: Hot, please.
            - target: Froid, s’il vous plaît.
              pronunciation: frwah, seel voo pleh
              english: Cold, please.
        - target: Simple ou double ?
          pronunciation: sanpl oo doobl
          meaning: Single or double?
          answers:
            - target: Simple, s’il vous plaît.
              pronunciation: sanpl, seel voo pleh
              english: Single, please.
            - target: Double, s’il vous plaît.
              pronunciation: doobl, seel voo pleh
              english: Double, please.
    decaf:
      intent: ask_decaf
      target: Vous faites du déca ?
      pronunciation: voo feht dew day-kah
      english: Do you do decaf?
      responses:
        - target: Oui, noir ou crème ?
          pronunciation: wee, nwahr oo krehm
          meaning: Yes, black or white?
          answers:
            - target: Noir, s’il vous plaît.
              pronunciation: nwahr, seel voo pleh
              english: Black, please.
            - target: Avec du lait.
              pronunciation: ah-vehk dew leh
              english: With milk.
        - target: Je n’en ai plus. Une tisane ?
          pronunciation: zhuh nahn nay plew, ewn tee-zahnn
          meaning: I’ve run out. A herbal tea?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    oat-milk:
      intent: ask_oat_milk
      target: Vous avez du lait d’avoine ?
      pronunciation: voo zah-vay dew leh dah-vwahnn
      english: Do you have oat milk?
      responses:
        - target: Oui, avec un supplément.
          pronunciation: wee, ah-vehk an sew-play-mahn
          meaning: Yes, for an extra charge.
        - target: Non, seulement du lait de vache.
          pronunciation: nohn, suhl-mahn dew leh duh vahsh
          meaning: No, only cow’s milk.
    iced-coffee:
      intent: ask_iced_coffee
      target: C’est possible d’avoir un café glacé ?
      pronunciation: seh poh-seebl dah-vwahr an kah-fay glah-say
      english: Could I get an iced coffee?
      responses:
        - target: Oui, sucré ou pas ?
          pronunciation: wee, sew-kray oo pah
          meaning: Yes, sweetened or not?
          answers:
            - target: Sucré, s’il vous plaît.
              pronunciation: sew-kray, seel voo pleh
              english: Sweetened, please.
            - target: Sans sucre.
              pronunciation: sahn sewkr
              english: No sugar.
        - target: Je peux vous mettre des glaçons à part.
          pronunciation: zhuh puh voo mehtr day glah-sohn ah pahr
          meaning: I can give you ice on the side.
    espresso-by-name:
      intent: order_espresso
      countryCodes: [BE, CH]
      target: Un espresso, s’il vous plaît.
      pronunciation: an nehs-preh-soh, seel voo pleh
      english: An espresso, please.
      responses:
        - target: Avec un verre d’eau ?
          pronunciation: ah-vehk an vehr doh
          meaning: With a glass of water?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Je vous apporte ça.
          pronunciation: zhuh voo zah-port sah
          meaning: I’ll bring that over.
    lait-russe:
      intent: order_milky_coffee
      countryCodes: [BE]
      target: Un lait russe, s’il vous plaît.
      pronunciation: an leh rews, seel voo pleh
      english: A milky coffee, please.
      responses:
        - target: Tout de suite.
          pronunciation: toot sweet
          meaning: Right away.
        - target: Attention, le verre est chaud.
          pronunciation: ah-tahn-syohn, luh vehr eh shoh
          meaning: Careful, the glass is hot.
    renverse:
      intent: order_milky_coffee
      countryCodes: [CH]
      target: Un renversé, s’il vous plaît.
      pronunciation: an rahn-vehr-say, seel voo pleh
      english: A milky coffee, please.
      responses:
        - target: Volontiers.
          pronunciation: voh-lohn-tyay
          meaning: With pleasure.
        - target: Le sucre est sur la table.
          pronunciation: luh sewkr eh sewr lah tahbl
          meaning: The sugar is on the table.
  Drinks:
    tea:
      intent: order_tea
      target: Un thé avec du lait froid, s’il vous plaît.
      pronunciation: an tay ah-vehk dew leh frwah, seel voo pleh
      english: A tea with cold milk, please.
      responses:
        - target: Nature ou à la bergamote ?
          pronunciation: nah-tewr oo ah lah behr-gah-mot
          meaning: Plain or Earl Grey?
          answers:
            - target: Nature, s’il vous plaît.
              pronunciation: nah-tewr, seel voo pleh
              english: Plain, please.
            - target: À la bergamote.
              pronunciation: ah lah behr-gah-mot
              english: Earl Grey.
        - target: Je n’ai que du thé vert.
          pronunciation: zhuh nay kuh dew tay vehr
          meaning: I only have green tea.
    chocolate:
      target: Le chocolat chaud est fait maison ?
      pronunciation: luh shoh-koh-lah shoh eh feh meh-zohn
      english: Is the hot chocolate homemade?
      responses:
        - target: Oui, à l’ancienne.
          pronunciation: wee, ah lahn-syehn
          meaning: Yes, the old-fashioned way.
        - target: Non, c’est de la poudre.
          pronunciation: nohn, seh duh lah poodr
          meaning: No, it’s made from powder.
    orange-juice:
      intent: order_orange_juice
      target: Une orange pressée, s’il vous plaît.
      pronunciation: ewn oh-rahnzh preh-say, seel voo pleh
      english: A freshly squeezed orange juice, please.
      responses:
        - target: Avec des glaçons ?
          pronunciation: ah-vehk day glah-sohn
          meaning: With ice?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Je n’ai que du jus en bouteille.
          pronunciation: zhuh nay kuh dew zhew ahn boo-tehy
          meaning: I only have bottled juice.
    cordial:
      target: Un sirop à l’eau pour le petit.
      pronunciation: an see-roh ah loh poor luh puh-tee
      english: A glass of squash for the little one.
      responses:
        - target: Menthe ou grenadine ?
          pronunciation: mahnt oo gruh-nah-deen
          meaning: Mint or grenadine?
          answers:
            - target: Menthe, s’il vous plaît.
              pronunciation: mahnt, seel voo pleh
              english: Mint, please.
            - target: Grenadine, s’il vous plaît.
              pronunciation: gruh-nah-deen, seel voo pleh
              english: Grenadine, please.
        - target: Avec une paille ?
          pronunciation: ah-vehk ewn pahy
          meaning: With a straw?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    here-or-takeaway:
      speakerRole: staff
      target: Sur place ou à emporter ?
      pronunciation: sewr plahs oo ah ahn-por-tay
      english: To have here or take away?
      responses:
        - target: Sur place, merci.
          pronunciation: sewr plahs, mehr-see
          meaning: Here, thanks.
        - target: À emporter, s’il vous plaît.
          pronunciation: ah ahn-por-tay, seel voo pleh
          meaning: To take away, please.
    order-takeaway:
      intent: order_takeaway
      target: À emporter, s’il vous plaît.
      pronunciation: ah ahn-por-tay, seel voo pleh
      english: To take away, please.
      responses:
        - target: Je vous mets un couvercle.
          pronunciation: zhuh voo meh an koo-vehrkl
          meaning: I’ll put a lid on it.
        - target: On ne fait pas de vente à emporter.
          pronunciation: ohn nuh feh pah duh vahnt ah ahn-por-tay
          meaning: We don’t do takeaway.
    order-for-here:
      intent: order_for_here
      target: Sur place, s’il vous plaît.
      pronunciation: sewr plahs, seel voo pleh
      english: To have here, please.
      responses:
        - target: Installez-vous, je vous l’apporte.
          pronunciation: an-stah-lay voo, zhuh voo lah-port
          meaning: Take a seat, I’ll bring it over.
        - target: Il reste de la place au fond.
          pronunciation: eel rehst duh lah plahs oh fohn
          meaning: There’s room at the back.
  Something to eat:
    breakfast:
      target: Vous servez encore le petit déjeuner ?
      pronunciation: voo sehr-vay ahn-kor luh puh-tee day-zhuh-nay
      english: Are you still serving breakfast?
      responses:
        - target: Jusqu’à onze heures.
          pronunciation: zhews-kah ohnz uhr
          meaning: Until eleven.
        - target: Non, c’est terminé.
          pronunciation: nohn, seh tehr-mee-nay
          meaning: No, it’s finished.
    set-breakfast:
      target: Qu’est-ce qu’il y a dans la formule ?
      pronunciation: kehs keel yah dahn lah for-mewl
      english: What’s in the set menu?
      responses:
        - target: Boisson chaude, jus et tartine.
          pronunciation: bwah-sohn shohd, zhew ay tahr-teen
          meaning: Hot drink, juice, and bread and butter.
        - target: Un café et une viennoiserie.
          pronunciation: an kah-fay ay ewn vyeh-nwahz-ree
          meaning: A coffee and a pastry.
    croissants:
      target: Il vous reste des croissants ?
      pronunciation: eel voo rehst day krwah-sahn
      english: Have you any croissants left?
      responses:
        - target: Il m’en reste deux.
          pronunciation: eel mahn rehst duh
          meaning: I have two left.
        - target: Non, mais j’ai des tartines.
          pronunciation: nohn, meh zhay day tahr-teen
          meaning: No, but I have bread and butter.
    tartine:
      target: Une tartine avec de la confiture, s’il vous plaît.
      pronunciation: ewn tahr-teen ah-vehk duh lah kohn-fee-tewr, seel voo pleh
      english: Bread and butter with jam, please.
      responses:
        - target: Fraise ou abricot ?
          pronunciation: frehz oo ah-bree-koh
          meaning: Strawberry or apricot?
          answers:
            - target: Fraise, s’il vous plaît.
              pronunciation: frehz, seel voo pleh
              english: Strawberry, please.
            - target: Abricot, s’il vous plaît.
              pronunciation: ah-bree-koh, seel voo pleh
              english: Apricot, please.
        - target: Je vous la fais griller ?
          pronunciation: zhuh voo lah feh gree-yay
          meaning: Shall I toast it?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    croque:
      target: Un croque-monsieur, s’il vous plaît.
      pronunciation: an krok muh-syuh, seel voo pleh
      english: A ham and cheese toastie, please.
      responses:
        - target: Frites ou salade ?
          pronunciation: freet oo sah-lahd
          meaning: Chips or salad?
          answers:
            - target: Des frites.
              pronunciation: day freet
              english: Chips.
            - target: De la salade.
              pronunciation: duh lah sah-lahd
              english: Salad.
        - target: La cuisine ouvre à midi.
          pronunciation: lah kwee-zeen oovr ah mee-dee
          meaning: The kitchen opens at noon.
    sweet:
      target: Qu’est-ce que vous avez de sucré ?
      pronunciation: kehs kuh voo zah-vay duh sew-kray
      english: What sweet things do you have?
      responses:
        - target: Des crêpes et de la tarte.
          pronunciation: day krehp ay duh lah tahrt
          meaning: Pancakes and tart.
        - target: Venez voir la vitrine.
          pronunciation: vuh-nay vwahr lah vee-treen
          meaning: Come and see the display.
    anything-else:
      speakerRole: staff
      target: Il vous faut autre chose ?
      pronunciation: eel voo foh ohtr shohz
      english: Do you need anything else?
      responses:
        - target: Du sucre, s’il vous plaît.
          pronunciation: dew sewkr, seel voo pleh
          meaning: Some sugar, please.
        - target: Non, c’est parfait.
          pronunciation: nohn, seh pahr-feh
          meaning: No, that’s perfect.
    order-ice-cream:
      intent: order_ice_cream
      target: Un cornet deux boules, s’il vous plaît.
      pronunciation: an kor-neh duh bool, seel voo pleh
      english: Two scoops in a cone, please.
      responses:
        - target: Quels parfums ?
          pronunciation: kehl pahr-fan
          meaning: Which flavours?
          answers:
            - target: Vanille et chocolat.
              pronunciation: vah-neey ay shoh-koh-lah
              english: Vanilla and chocolate.
            - target: Fraise et citron.
              pronunciation: frehz ay see-trohn
              english: Strawberry and lemon.
            - target: Je vous montre.
              pronunciation: zhuh voo mohntr
              english: I’ll show you.
        - target: Il ne me reste que des pots.
          pronunciation: eel nuh muh rehst kuh day poh
          meaning: I only have tubs left.
  Staying a while:
    wifi:
      target: Vous avez le wifi ?
      pronunciation: voo zah-vay luh wee-fee
      english: Do you have wifi?
      responses:
        - target: Le code est sur le ticket.
          pronunciation: luh kod eh sewr luh tee-keh
          meaning: The password is on the receipt.
        - target: Non, pas ici.
          pronunciation: nohn, pah zee-see
          meaning: No, not here.
    socket:
      intent: ask_charge_phone
      target: Il y a une prise pour mon téléphone ?
      pronunciation: eel yah ewn preez poor mohn tay-lay-fon
      english: Is there a socket for my phone?
      responses:
        - target: Sous la banquette.
          pronunciation: soo lah bahn-keht
          meaning: Under the bench seat.
        - target: Je peux le charger au bar.
          pronunciation: zhuh puh luh shahr-zhay oh bahr
          meaning: I can charge it at the bar.
    laptop:
      target: Ça dérange si je sors mon ordinateur ?
      pronunciation: sah day-rahnzh see zhuh sor mohn nor-dee-nah-tuhr
      english: Do you mind if I use my laptop?
      responses:
        - target: Pas du tout.
          pronunciation: pah dew too
          meaning: Not at all.
        - target: Pas pendant le déjeuner, merci.
          pronunciation: pah pahn-dahn luh day-zhuh-nay, mehr-see
          meaning: Not during lunch, please.
    toilet-code:
      answerInput: number
      target: Il faut un code pour les toilettes ?
      pronunciation: eel foh tan kod poor lay twah-leht
      english: Do I need a code for the toilets?
      responses:
        - target: Non, c’est en bas.
          pronunciation: nohn, seh tahn bah
          meaning: No, they’re downstairs.
        - target: Tenez, voilà un jeton.
          pronunciation: tuh-nay, vwah-lah an zhuh-tohn
          meaning: Here’s a token.
    clear:
      speakerRole: staff
      target: Je peux débarrasser ?
      pronunciation: zhuh puh day-bah-rah-say
      english: May I clear the table?
      responses:
        - target: Oui, allez-y.
          pronunciation: wee, ah-lay zee
          meaning: Yes, go ahead.
        - target: Non, je n’ai pas encore fini.
          pronunciation: nohn, zhuh nay pah zahn-kor fee-nee
          meaning: No, I haven’t finished yet.
    ask-wifi-password:
      intent: ask_wifi_password
      target: Quel est le code du wifi ?
      pronunciation: kehl eh luh kod dew wee-fee
      english: What’s the wifi password?
      responses:
        - target: Il est écrit sur l’ardoise.
          pronunciation: eel eh tay-kree sewr lahr-dwahz
          meaning: It’s on the blackboard.
        - target: Il n’y a pas de code.
          pronunciation: eel nyah pah duh kod
          meaning: There’s no password.
    ask-warm-baby-bottle:
      intent: ask_warm_baby_bottle
      target: Vous pouvez réchauffer le biberon ?
      pronunciation: voo poo-vay ray-shoh-fay luh beeb-rohn
      english: Could you warm up the baby’s bottle?
      responses:
        - target: Oui, donnez-le-moi.
          pronunciation: wee, doh-nay luh mwah
          meaning: Yes, give it to me.
        - target: Je vous apporte un pot d’eau chaude.
          pronunciation: zhuh voo zah-port an poh doh shohd
          meaning: I’ll bring you a jug of hot water.
  Paying:
    how-much:
      intent: ask_amount_owed
      target: Je vous dois combien ?
      pronunciation: zhuh voo dwah kohn-byan
      english: How much do I owe you?
      responses:
        - countryCodes: [FR, BE, MC]
          target: Quatre euros cinquante.
          pronunciation: kahtr uh-roh san-kahnt
          meaning: Four euros fifty.
        - target: Le ticket est sous la soucoupe.
          pronunciation: luh tee-keh eh soo lah soo-koop
          meaning: The bill is under the saucer.
        - countryCodes: [CH]
          target: Quatre francs cinquante.
          pronunciation: kahtr frahn san-kahnt
          meaning: Four francs fifty.
    settle-now:
      speakerRole: staff
      target: Je peux vous encaisser ? Je finis mon service.
      pronunciation: zhuh puh voo zahn-keh-say, zhuh fee-nee mohn sehr-vees
      english: Could you pay now? My shift is ending.
      responses:
        - target: Bien sûr, par carte.
          pronunciation: byan sewr, pahr kahrt
          meaning: Of course, by card.
        - target: Oui, c’est combien ?
          pronunciation: wee, seh kohn-byan
          meaning: Yes, how much is it?
    card-minimum:
      answerInput: price
      target: Il y a un minimum pour la carte ?
      pronunciation: eel yah an mee-nee-mom poor lah kahrt
      english: Is there a minimum for cards?
      responses:
        - countryCodes: [FR, BE, MC]
          target: C’est à partir de cinq euros.
          pronunciation: seh tah pahr-teer duh sank uh-roh
          meaning: It’s from five euros.
        - target: Non, aucun.
          pronunciation: nohn, oh-kan
          meaning: No, none.
        - countryCodes: [CH]
          target: C’est à partir de dix francs.
          pronunciation: seh tah pahr-teer duh dee frahn
          meaning: It’s from ten francs.
    keep-change:
      target: Gardez la monnaie.
      pronunciation: gahr-day lah moh-neh
      english: Keep the change.
      responses:
        - target: Merci, c’est gentil.
          pronunciation: mehr-see, seh zhahn-tee
          meaning: Thanks, that’s kind.
        - target: Pardon, le compte n’y est pas.
          pronunciation: pahr-dohn, luh kohnt nyeh pah
          meaning: Sorry, it’s a little short.
  Problems:
    cold:
      target: Excusez-moi, mon café est froid.
      pronunciation: ehks-kew-zay mwah, mohn kah-fay eh frwah
      english: Excuse me, my coffee is cold.
      responses:
        - target: Je vous en refais un.
          pronunciation: zhuh voo zahn ruh-feh an
          meaning: I’ll make you another.
        - target: Pardon, je le change.
          pronunciation: pahr-dohn, zhuh luh shahnzh
          meaning: Sorry, I’ll replace it.
    not-ordered:
      target: On n’a pas encore commandé.
      pronunciation: ohn nah pah zahn-kor koh-mahn-day
      english: We haven’t ordered yet.
      responses:
        - target: Pardon, je vous écoute.
          pronunciation: pahr-dohn, zhuh voo zay-koot
          meaning: Sorry, go ahead.
        - target: Ma collègue arrive.
          pronunciation: mah koh-lehg ah-reev
          meaning: My colleague is coming.
    spilt:
      target: Pardon, j’ai renversé mon verre.
      pronunciation: pahr-dohn, zhay rahn-vehr-say mohn vehr
      english: Sorry, I’ve spilt my drink.
      responses:
        - target: Ce n’est pas grave.
          pronunciation: suh neh pah grahv
          meaning: It doesn’t matter.
        - target: Laissez, je m’en occupe.
          pronunciation: leh-say, zhuh mahn noh-kewp
          meaning: Leave it, I’ll see to it.
    smoke:
      target: On peut changer de table ? La fumée nous gêne.
      pronunciation: ohn puh shahn-zhay duh tahbl, lah few-may noo zhehn
      english: Can we change tables? The smoke is bothering us.
      responses:
        - target: Mettez-vous à l’intérieur.
          pronunciation: meh-tay voo ah lan-tay-ryuhr
          meaning: Take a seat inside.
        - target: Dès qu’une table se libère.
          pronunciation: deh kewn tahbl suh lee-behr
          meaning: As soon as one is free.
