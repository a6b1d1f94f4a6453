note: >-
  Say “Bonjour” as you enter and “Au revoir” as you leave, even if you buy nothing. Clothes have a “taille” and shoes a “pointure”, both in
  European sizes. A shop need not take back something just because you changed your mind, so ask before you pay.
countryNotes:
  - countryCodes: [FR, BE, MC]
    text: >-
      Visitors who live outside the EU can claim VAT back on larger purchases. Ask for “la détaxe” in the shop, with your passport.
  - countryCodes: [CH]
    text: >-
      Visitors who live outside Switzerland can claim VAT back on larger purchases. Most shops close on Sunday.
sections:
  Looking:
    can-i-help:
      speakerRole: staff
      target: Je peux vous renseigner ?
      pronunciation: zhuh puh voo rahn-seh-nyay
      english: Can I help you?
      responses:
        - target: Je regarde, merci.
          pronunciation: zhuh ruh-gahrd, mehr-see
          meaning: I’m just looking, thanks.
        - target: Oui, je cherche {item}.
          pronunciation: wee, zhuh shehrsh {item}
          meaning: Yes, I’m looking for {item}.
          slots: {item: clothing}
    say-just-looking:
      intent: say_just_looking
      target: Je ne fais que regarder, merci.
      pronunciation: zhuh nuh feh kuh ruh-gahr-day, mehr-see
      english: I’m just looking, thanks.
      responses:
        - target: Faites, je vous en prie.
          pronunciation: feht, zhuh voo zahn pree
          meaning: Please do.
        - target: Je suis là si besoin.
          pronunciation: zhuh swee lah see buh-zwan
          meaning: I’m here if you need me.
    ask-for-clothing:
      intent: ask_for_clothing
      target: Je cherche {item}.
      pronunciation: zhuh shehrsh {item}
      english: I’m looking for {item}.
      slots: {item: clothing}
      responses:
        - target: C’est pour homme, femme ou enfant ?
          pronunciation: seh poor om, fahm oo ahn-fahn
          meaning: For a man, a woman or a child?
          answers:
            - target: Pour homme.
              pronunciation: poor om
              english: For a man.
            - target: Pour femme.
              pronunciation: poor fahm
              english: For a woman.
            - target: Pour un enfant {age}.
              pronunciation: poor an nahn-fahn {age}
              english: For a child {age}.
              slots: {age: child_of_age}
        - target: On n’en vend pas, désolé.
          pronunciation: ohn nahn vahn pah, day-zoh-lay
          meaning: We don’t sell any, sorry.
    ask-souvenir:
      intent: ask_souvenir
      target: Je cherche un cadeau typique de la région.
      pronunciation: zhuh shehrsh an kah-doh tee-peek duh lah ray-zhyohn
      english: I’m looking for a gift that’s typical of the area.
      responses:
        - target: Tout ça est fabriqué ici.
          pronunciation: too sah eh fah-bree-kay ee-see
          meaning: All of this is made here.
        - target: C’est pour qui ?
          pronunciation: seh poor kee
          meaning: Who is it for?
          answers:
            - target: Pour un adulte.
              pronunciation: poor an nah-dewlt
              english: For an adult.
            - target: Pour un enfant.
              pronunciation: poor an nahn-fahn
              english: For a child.
    ask-where-to-buy:
      intent: ask_where_to_buy
      target: Où est-ce que je peux acheter {item} ?
      pronunciation: oo ehs kuh zhuh puh ahsh-tay {item}
      english: Where can I buy {item}?
      slots: {item: shop_item}
      responses:
        - target: Dans le magasin d’en face.
          pronunciation: dahn luh mah-gah-zan dahn fahs
          meaning: In the shop opposite.
        - target: Essayez au centre commercial.
          pronunciation: ay-say-yay oh sahntr koh-mehr-syahl
          meaning: Try the shopping centre.
    ask-cheaper-item:
      intent: ask_cheaper_item
      target: Vous avez quelque chose de moins cher ?
      pronunciation: voo zah-vay kehl-kuh shohz duh mwan shehr
      english: Do you have anything cheaper?
      responses:
        - target: Celui-ci est en promotion.
          pronunciation: suh-lwee see eh tahn proh-moh-syohn
          meaning: This one is on offer.
        - target: Non, c’est notre premier prix.
          pronunciation: nohn, seh notr pruh-myay pree
          meaning: No, that’s our cheapest.
    in-sale:
      target: C’est soldé ?
      pronunciation: seh sol-day
      english: Is this in the sale?
      responses:
        - target: Oui, la remise se fait en caisse.
          pronunciation: wee, lah ruh-meez suh feh ahn kehs
          meaning: Yes, the discount is taken at the till.
        - target: Non, c’est la nouvelle collection.
          pronunciation: nohn, seh lah noo-vehl koh-lehk-syohn
          meaning: No, it’s the new collection.
  Trying on:
    which-size:
      speakerRole: staff
      target: Vous le voulez en quelle taille ?
      pronunciation: voo luh voo-lay ahn kehl tahy
      english: What size would you like it in?
      responses:
        - target: Je le voudrais {size}.
          pronunciation: zhuh luh voo-dreh {size}
          meaning: I’d like it in {size}.
          slots: {size: clothing_size}
        - target: Je ne connais pas les tailles d’ici.
          pronunciation: zhuh nuh koh-neh pah lay tahy dee-see
          meaning: I don’t know the sizes here.
    ask-clothing-size:
      intent: ask_clothing_size
      target: Vous l’avez {size} ?
      pronunciation: voo lah-vay {size}
      english: Do you have this in {size}?
      slots: {size: clothing_size}
      responses:
        - target: Je vais voir en réserve.
          pronunciation: zhuh veh vwahr ahn ray-zehrv
          meaning: I’ll look in the stockroom.
        - target: Tout ce qu’on a est en rayon.
          pronunciation: too skohn nah eh tahn reh-yohn
          meaning: Everything we have is on display.
    ask-shoe-size:
      intent: ask_shoe_size
      target: Vous avez ces chaussures en {size} ?
      pronunciation: voo zah-vay say shoh-sewr ahn {size}
      english: Do you have these shoes in size {size}?
      slots: {size: shoe_size}
      responses:
        - target: Oui, je vous les apporte.
          pronunciation: wee, zhuh voo lay zah-port
          meaning: Yes, I’ll bring them.
        - target: Non, je n’ai plus cette pointure.
          pronunciation: nohn, zhuh neh plew seht pwan-tewr
          meaning: No, I don’t have that size left.
    ask-other-colour:
      intent: ask_other_colour
      target: Vous l’avez {colour} ?
      pronunciation: voo lah-vay {colour}
      english: Do you have this in {colour}?
      slots: {colour: in_colour}
      responses:
        - target: Oui, juste ici.
          pronunciation: wee, zhewst ee-see
          meaning: Yes, just here.
        - target: Non, c’est le seul coloris.
          pronunciation: nohn, seh luh suhl koh-loh-ree
          meaning: No, this is the only colour.
    ask-try-on:
      intent: ask_try_on
      target: Je peux l’essayer ?
      pronunciation: zhuh puh lay-say-yay
      english: Can I try it on?
      responses:
        - target: Les cabines sont au fond.
          pronunciation: lay kah-been sohn toh fohn
          meaning: The fitting rooms are at the back.
        - target: Pas cet article, désolé.
          pronunciation: pah seht ahr-teekl, day-zoh-lay
          meaning: Not this item, sorry.
    how-is-fit:
      speakerRole: staff
      target: Ça vous va ?
      pronunciation: sah voo vah
      english: Does it fit?
      responses:
        - target: Oui, parfaitement.
          pronunciation: wee, pahr-feht-mahn
          meaning: Yes, perfectly.
        - target: C’est trop serré.
          pronunciation: seh troh seh-ray
          meaning: It’s too tight.
        - target: C’est trop grand.
          pronunciation: seh troh grahn
          meaning: It’s too big.
    ask-bigger-size:
      intent: ask_bigger_size
      target: Vous avez la taille au-dessus ?
      pronunciation: voo zah-vay lah tahy oh duh-sew
      english: Do you have a bigger size?
      responses:
        - target: Oui, je vous l’apporte.
          pronunciation: wee, zhuh voo lah-port
          meaning: Yes, I’ll bring it.
        - target: C’est la plus grande.
          pronunciation: seh lah plew grahnd
          meaning: That’s the biggest.
    ask-smaller-size:
      intent: ask_smaller_size
      target: Vous avez la taille en dessous ?
      pronunciation: voo zah-vay lah tahy ahn duh-soo
      english: Do you have a smaller size?
      responses:
        - target: Oui, essayez celle-ci.
          pronunciation: wee, ay-say-yay sehl see
          meaning: Yes, try this one.
        - target: Seulement dans une autre couleur.
          pronunciation: suhl-mahn dahn zewn ohtr koo-luhr
          meaning: Only in another colour.
  Paying and returns:
    is-it-gift:
      speakerRole: staff
      target: C’est pour offrir ?
      pronunciation: seh poor oh-freer
      english: Is it a gift?
      responses:
        - target: Oui, cachez le prix, s’il vous plaît.
          pronunciation: wee, kah-shay luh pree, seel voo pleh
          meaning: Yes, please cover the price.
        - target: Non, c’est pour moi.
          pronunciation: nohn, seh poor mwah
          meaning: No, it’s for me.
    buy-item:
      intent: buy_item
      target: Je le prends.
      pronunciation: zhuh luh prahn
      english: I’ll take it.
      responses:
        - target: Je vous le mets en caisse.
          pronunciation: zhuh voo luh meh ahn kehs
          meaning: I’ll take it to the till for you.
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
    ask-gift-wrap:
      intent: ask_gift_wrap
      target: Vous pouvez faire un paquet cadeau ?
      pronunciation: voo poo-vay fehr an pah-keh kah-doh
      english: Could you gift-wrap it?
      responses:
        - target: Avec plaisir.
          pronunciation: ah-vehk pleh-zeer
          meaning: With pleasure.
        - target: Je peux vous donner une pochette.
          pronunciation: zhuh puh voo doh-nay ewn poh-sheht
          meaning: I can give you a gift bag.
    ask-tax-refund:
      intent: ask_tax_refund
      target: Je peux avoir un formulaire de détaxe ?
      pronunciation: zhuh puh ah-vwahr an for-mew-lehr duh day-tahks
      english: Could I have a tax refund form?
      responses:
        - target: Oui, il me faut votre passeport.
          pronunciation: wee, eel muh foh votr pahs-por
          meaning: Yes, I need your passport.
        - target: Le montant n’est pas suffisant.
          pronunciation: luh mohn-tahn neh pah sew-fee-zahn
          meaning: The amount isn’t high enough.
    return-item:
      intent: return_item
      target: Je voudrais rendre cet article.
      pronunciation: zhuh voo-dreh rahndr seht ahr-teekl
      english: I’d like to return this.
      responses:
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
        - target: On ne rembourse pas, mais je vous fais un avoir.
          pronunciation: ohn nuh rahn-boors pah, meh zhuh voo feh an nah-vwahr
          meaning: We don’t do refunds, but I’ll give you a credit note.
    exchange-item:
      intent: exchange_item
      target: Je peux l’échanger ?
      pronunciation: zhuh puh lay-shahn-zhay
      english: Can I exchange this?
      responses:
        - target: Oui, avec le ticket et l’étiquette.
          pronunciation: wee, ah-vehk luh tee-keh ay lay-tee-keht
          meaning: Yes, with the receipt and the tag.
        - target: Pas les articles soldés.
          pronunciation: pah lay zahr-teekl sol-day
          meaning: Not sale items.
  Services:
    ask-haircut:
      intent: ask_haircut
      target: Je voudrais me faire couper les cheveux.
      pronunciation: zhuh voo-dreh muh fehr koo-pay lay shuh-vuh
      english: I’d like a haircut.
      responses:
        - target: Je vous les coupe comment ?
          pronunciation: zhuh voo lay koop koh-mahn
          meaning: How would you like it cut?
          answers:
            - target: Juste les pointes.
              pronunciation: zhewst lay pwant
              english: Just a trim.
            - target: Comme sur cette photo.
              pronunciation: kom sewr seht foh-toh
              english: Like in this photo.
        - target: C’est seulement sur rendez-vous.
          pronunciation: seh suhl-mahn sewr rahn-day voo
          meaning: It’s by appointment only.
    ask-repair-item:
      intent: ask_repair_item
      target: Vous pouvez réparer {item} ?
      pronunciation: voo poo-vay ray-pah-ray {item}
      english: Can you repair {item}?
      slots: {item: repair_item}
      responses:
        - target: Oui, repassez demain.
          pronunciation: wee, ruh-pah-say duh-man
          meaning: Yes, come back tomorrow.
        - target: Non, ce n’est pas réparable.
          pronunciation: nohn, suh neh pah ray-pah-rahbl
          meaning: No, that’s beyond repair.
