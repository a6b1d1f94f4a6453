note: >-
  Ring ahead at small estates, where the person pouring may be the winemaker, and avoid lunchtime and harvest. Spitting is normal. After a
  free tasting it is polite to buy a bottle or two.
countryNotes:
  - countryCodes: [FR]
    text: >-
      French wines are named by place more than by grape.
sections:
  Arriving:
    tasting:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Bonjour, on peut faire une dégustation ?
      pronunciation: bohn-zhoor, ohn puh fehr ewn day-gews-tah-syohn
      english: Hello, can we do a tasting?
      responses:
        - target: Oui, entrez au caveau.
          pronunciation: wee, ahn-tray oh kah-voh
          meaning: Yes, come into the tasting room.
        - target: Seulement sur rendez-vous.
          pronunciation: suhl-mahn sewr rahn-day voo
          meaning: Only by appointment.
    fee:
      isKeyPhrase: true
      answerInput: price
      target: La dégustation est payante ?
      pronunciation: lah day-gews-tah-syohn eh pay-yahnt
      english: Is there a charge for the tasting?
      responses:
        - target: Elle est offerte si vous achetez.
          pronunciation: ehl eh toh-fehrt see voo zahsh-tay
          meaning: It’s free if you buy.
        - countryCodes: [FR, BE, MC]
          target: Dix euros pour cinq vins.
          pronunciation: dee zuh-roh poor sank van
          meaning: Ten euros for five wines.
        - countryCodes: [CH]
          target: Quinze francs pour cinq vins.
          pronunciation: kanz frahn poor sank van
          meaning: Fifteen francs for five wines.
    cellar:
      target: On peut visiter le chai ?
      pronunciation: ohn puh vee-zee-tay luh sheh
      english: Can we visit the wine cellar?
      responses:
        - target: Oui, prenez une petite laine.
          pronunciation: wee, pruh-nay ewn puh-teet lehn
          meaning: Yes, bring a jumper.
        - target: Pas pendant les vendanges.
          pronunciation: pah pahn-dahn lay vahn-dahnzh
          meaning: Not during the harvest.
    know:
      speakerRole: staff
      target: Vous connaissez nos vins ?
      pronunciation: voo koh-neh-say noh van
      english: Do you know our wines?
      responses:
        - target: Pas du tout, je découvre.
          pronunciation: pah dew too, zhuh day-koovr
          meaning: Not at all, they’re new to me.
        - target: Oui, j’en ai bu au restaurant.
          pronunciation: wee, zhahn nay bew oh rehs-toh-rahn
          meaning: Yes, I’ve had some in a restaurant.
    vines:
      target: On peut se promener dans les vignes ?
      pronunciation: ohn puh suh prom-nay dahn lay veeny
      english: May we walk in the vineyard?
      responses:
        - target: Oui, restez sur le chemin.
          pronunciation: wee, rehs-tay sewr luh shuh-man
          meaning: Yes, keep to the path.
        - target: Non, on vient de traiter.
          pronunciation: nohn, ohn vyan duh treh-tay
          meaning: No, we’ve just sprayed.
  Tasting:
    start:
      speakerRole: staff
      target: On commence par les blancs ?
      pronunciation: ohn koh-mahns pahr lay blahn
      english: Shall we start with the whites?
      responses:
        - target: Oui, je vous suis.
          pronunciation: wee, zhuh voo swee
          meaning: Yes, I’ll follow your lead.
        - target: Seulement les rouges pour moi.
          pronunciation: suhl-mahn lay roozh poor mwah
          meaning: Only the reds for me.
    grape:
      isKeyPhrase: true
      isWidgetEligible: true
      target: C’est quel cépage ?
      pronunciation: seh kehl say-pahzh
      english: Which grape is it?
      responses:
        - target: Du pinot noir.
          pronunciation: dew pee-noh nwahr
          meaning: Pinot Noir.
        - target: C’est un assemblage.
          pronunciation: seh tan nah-sahn-blahzh
          meaning: It’s a blend.
    vintage:
      answerInput: number
      target: C’est quel millésime ?
      pronunciation: seh kehl mee-lay-zeem
      english: Which vintage is it?
      responses:
        - target: Deux mille vingt, une belle année.
          pronunciation: duh meel van, ewn behl ah-nay
          meaning: 2020, a fine year.
        - target: La dernière récolte.
          pronunciation: lah dehr-nyehr ray-kolt
          meaning: The latest harvest.
    oak:
      target: Il est élevé en fût ?
      pronunciation: eel eh tayl-vay ahn few
      english: Is it aged in oak?
      responses:
        - target: Oui, douze mois.
          pronunciation: wee, dooz mwah
          meaning: Yes, for twelve months.
        - target: Non, en cuve.
          pronunciation: nohn, ahn kewv
          meaning: No, in tanks.
    dry:
      target: Il est sec ou moelleux ?
      pronunciation: eel eh sehk oo mwah-luh
      english: Is it dry or sweet?
      responses:
        - target: Sec, mais fruité.
          pronunciation: sehk, meh frwee-tay
          meaning: Dry, but fruity.
        - target: Moelleux, pour le dessert.
          pronunciation: mwah-luh, poor luh day-sehr
          meaning: Sweet, for dessert.
    spit:
      isKeyPhrase: true
      target: Je conduis, vous avez un crachoir ?
      pronunciation: zhuh kohn-dwee, voo zah-vay an krah-shwahr
      english: I’m driving. Do you have a spittoon?
      responses:
        - target: Juste devant vous.
          pronunciation: zhewst duh-vahn voo
          meaning: Right in front of you.
        - target: Oui, et du jus de raisin.
          pronunciation: wee, ay dew zhew duh reh-zan
          meaning: Yes, and grape juice.
    think:
      speakerRole: staff
      target: Qu’est-ce que vous en pensez ?
      pronunciation: kehs kuh voo zahn pahn-say
      english: What do you think of it?
      responses:
        - target: J’aime beaucoup.
          pronunciation: zhehm boh-koo
          meaning: I like it a lot.
        - target: Je préférais le précédent.
          pronunciation: zhuh pray-fay-reh luh pray-say-dahn
          meaning: I preferred the previous one.
    organic:
      target: Vous travaillez en bio ?
      pronunciation: voo trah-vah-yay ahn byoh
      english: Do you farm organically?
      responses:
        - target: Oui, depuis quinze ans.
          pronunciation: wee, duh-pwee kanz ahn
          meaning: Yes, for fifteen years.
        - target: On est en conversion.
          pronunciation: ohn neh tahn kohn-vehr-syohn
          meaning: We’re in the process of going organic.
    soil:
      target: Les vignes sont sur quel type de sol ?
      pronunciation: lay veeny sohn sewr kehl teep duh sol
      english: What kind of soil are the vines on?
      responses:
        - target: Argile et calcaire.
          pronunciation: ahr-zheel ay kahl-kehr
          meaning: Clay and limestone.
        - target: Du granit, sur le coteau.
          pronunciation: dew grah-neet, sewr luh koh-toh
          meaning: Granite, on the hillside.
    again:
      target: Je peux regoûter le deuxième ?
      pronunciation: zhuh puh ruh-goo-tay luh duh-zyehm
      english: May I taste the second one again?
      responses:
        - target: Tendez votre verre.
          pronunciation: tahn-day votr vehr
          meaning: Hold out your glass.
        - target: Rincez d’abord à l’eau.
          pronunciation: ran-say dah-bor ah loh
          meaning: Rinse with water first.
  Buying:
    keep:
      answerInput: number
      target: Il se garde combien de temps ?
      pronunciation: eel suh gahrd kohn-byan duh tahn
      english: How long will it keep?
      responses:
        - target: Une dizaine d’années.
          pronunciation: ewn dee-zehn dah-nay
          meaning: About ten years.
        - target: Buvez-le jeune.
          pronunciation: bew-vay luh zhuhn
          meaning: Drink it young.
    prices:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Je peux voir vos tarifs ?
      pronunciation: zhuh puh vwahr voh tah-reef
      english: May I see your price list?
      responses:
        - target: Tenez, c’est le prix par bouteille.
          pronunciation: tuh-nay, seh luh pree pahr boo-tehy
          meaning: Here, prices are per bottle.
        - target: Les vins barrés sont épuisés.
          pronunciation: lay van bah-ray sohn tay-pwee-zay
          meaning: The ones crossed out are sold out.
    mixed:
      target: On peut panacher un carton de six ?
      pronunciation: ohn puh pah-nah-shay an kahr-tohn duh sees
      english: Can we have a mixed case of six?
      responses:
        - target: Oui, comme vous voulez.
          pronunciation: wee, kom voo voo-lay
          meaning: Yes, however you like.
        - target: Oui, sauf avec les magnums.
          pronunciation: wee, sohf ah-vehk lay mahg-nom
          meaning: Yes, except for magnums.
    ship:
      target: Vous livrez {country} ?
      pronunciation: voo lee-vray {country}
      english: Do you deliver {country}?
      slots: {country: to_country}
      responses:
        - target: Non, mais on a un importateur là-bas.
          pronunciation: nohn, meh ohn nah an nan-por-tah-tuhr lah bah
          meaning: No, but we have an importer there.
        - target: Non, les taxes sont trop lourdes.
          pronunciation: nohn, lay tahks sohn troh loord
          meaning: No, the duties are too high.
    travel:
      speakerRole: staff
      target: Vous repartez en voiture ou en avion ?
      pronunciation: voo ruh-pahr-tay ahn vwah-tewr oo ahn nah-vyohn
      english: Are you going home by car or by plane?
      responses:
        - target: En avion, emballez-les bien.
          pronunciation: ahn nah-vyohn, ahn-bah-lay lay byan
          meaning: By plane, so wrap them well.
        - target: En voiture, j’ai de la place.
          pronunciation: ahn vwah-tewr, zhay duh lah plahs
          meaning: By car, I have room.
    not-buying:
      target: Merci pour votre accueil, on va réfléchir.
      pronunciation: mehr-see poor votr ah-kuhy, ohn vah ray-flay-sheer
      english: Thank you for having us. We’ll think about it.
      responses:
        - target: Prenez notre carte.
          pronunciation: pruh-nay notr kahrt
          meaning: Take our card.
        - target: Il y a juste la dégustation à régler.
          pronunciation: eel yah zhewst lah day-gews-tah-syohn ah ray-glay
          meaning: There’s just the tasting to pay for.
