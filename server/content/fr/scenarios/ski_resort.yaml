note: >-
  A lift pass is “un forfait”, and the hardest runs are black. Greet the lift attendant, and know your height, weight and European shoe size
  at the hire shop. Piste rescue is charged for, so check your insurance.
countryNotes:
  - countryCodes: [FR]
    text: >-
      French runs go from green through blue and red to black.
  - countryCodes: [CH]
    text: >-
      Swiss runs go from blue through red to black, and a lift pass is often called “un abonnement”. Air rescue is on 1414, or 144 in Valais.
sections:
  Lift passes:
    pass:
      isKeyPhrase: true
      answerInput: price
      target: '{passes}, s’il vous plaît.'
      pronunciation: '{passes}, seel voo pleh'
      english: '{passes}, please.'
      slots: {passes: day_passes}
      responses:
        - target: Pour tout le domaine ?
          pronunciation: poor too luh doh-mehn
          meaning: For the whole ski area?
          answers:
            - target: Oui, tout le domaine.
              pronunciation: wee, too luh doh-mehn
              english: Yes, the whole area.
            - target: Non, juste ce secteur.
              pronunciation: nohn, zhewst suh sehk-tuhr
              english: No, just this sector.
        - target: Vous avez déjà une carte à recharger ?
          pronunciation: voo zah-vay day-zhah ewn kahrt ah ruh-shahr-zhay
          meaning: Do you already have a card to top up?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas encore.
              pronunciation: nohn, pah ahn-kor
              english: No, not yet.
    insurance:
      speakerRole: staff
      target: Vous prenez l’assurance ?
      pronunciation: voo pruh-nay lah-sew-rahns
      english: Would you like the insurance?
      responses:
        - target: Elle couvre les secours ?
          pronunciation: ehl koovr lay suh-koor
          meaning: Does it cover rescue?
        - target: Non, j’ai la mienne.
          pronunciation: nohn, zhay lah myehn
          meaning: No, I have my own.
    beginner:
      target: Il y a un forfait pour débutants ?
      pronunciation: eel yah an for-feh poor day-bew-tahn
      english: Is there a beginners’ pass?
      responses:
        - target: Oui, pour les téléskis du bas.
          pronunciation: wee, poor lay tay-lay-skee dew bah
          meaning: Yes, for the lower drag lifts.
        - target: Le tapis est gratuit.
          pronunciation: luh tah-pee eh grah-twee
          meaning: The magic carpet is free.
    lifts-open:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Toutes les remontées sont ouvertes ?
      pronunciation: toot lay ruh-mohn-tay sohn too-vehrt
      english: Are all the lifts open?
      responses:
        - target: Oui, sauf en haut, il y a trop de vent.
          pronunciation: wee, sohf ahn oh, eel yah troh duh vahn
          meaning: Yes, except at the top. It’s too windy.
        - target: Ouverture retardée ce matin.
          pronunciation: oo-vehr-tewr ruh-tahr-day suh mah-tan
          meaning: Opening is delayed this morning.
  Hire and lessons:
    hire:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Je voudrais louer des skis et des chaussures.
      pronunciation: zhuh voo-dreh loo-ay day skee ay day shoh-sewr
      english: I’d like to hire skis and boots.
      responses:
        - target: Pour combien de jours ?
          pronunciation: poor kohn-byan duh zhoor
          meaning: For how many days?
          answers:
            - target: Pour {duration}.
              pronunciation: poor {duration}
              english: For {duration}.
              slots: {duration: duration}
            - target: Juste pour aujourd’hui.
              pronunciation: zhewst poor oh-zhoor-dwee
              english: Just for today.
        - target: Vous faites quelle pointure ?
          pronunciation: voo feht kehl pwan-tewr
          meaning: What’s your shoe size?
          answers:
            - target: Je fais du {size}.
              pronunciation: zhuh feh dew {size}
              english: I’m a European size {size}.
              slots: {size: shoe_size}
            - target: Je ne sais pas. Vous pouvez mesurer mon pied ?
              pronunciation: zhuh nuh seh pah, voo poo-vay muh-zew-ray mohn pyay
              english: I don’t know. Could you measure my foot?
    level:
      speakerRole: staff
      target: Quel est votre niveau ?
      pronunciation: kehl eh votr nee-voh
      english: What’s your level?
      responses:
        - target: Je débute.
          pronunciation: zhuh day-bewt
          meaning: I’m a beginner.
        - target: Je descends les rouges.
          pronunciation: zhuh day-sahn lay roozh
          meaning: I can ski reds.
    weight:
      speakerRole: staff
      target: Vous pesez combien ? C’est pour régler les fixations.
      pronunciation: voo puh-zay kohn-byan, seh poor ray-glay lay feek-sah-syohn
      english: How much do you weigh? It’s for setting the bindings.
      responses:
        - target: '{weight}.'
          pronunciation: '{weight}'
          meaning: '{weight}.'
          slots: {weight: body_weight}
        - target: Je ne sais pas. Vous avez une balance ?
          pronunciation: zhuh nuh seh pah, voo zah-vay ewn bah-lahns
          meaning: I don’t know. Do you have any scales?
    boots:
      target: Ces chaussures me serrent trop.
      pronunciation: say shoh-sewr muh sehr troh
      english: These boots are too tight.
      responses:
        - target: Pliez les genoux, pour voir.
          pronunciation: plee-yay lay zhuh-noo, poor vwahr
          meaning: Try bending your knees.
        - target: Essayez la pointure au-dessus.
          pronunciation: eh-say-yay lah pwan-tewr oh duh-sew
          meaning: Try the next size up.
    helmet:
      target: Le casque est compris ?
      pronunciation: luh kahsk eh kohn-pree
      english: Is a helmet included?
      responses:
        - target: Pour les enfants, oui.
          pronunciation: poor lay zahn-fahn, wee
          meaning: For children, yes.
        - target: Non, c’est en plus.
          pronunciation: nohn, seh tahn plews
          meaning: No, it’s extra.
    lesson:
      target: Vous avez un moniteur qui parle anglais ?
      pronunciation: voo zah-vay an moh-nee-tuhr kee pahrl ahn-gleh
      english: Do you have an instructor who speaks English?
      responses:
        - target: Oui, en cours particulier.
          pronunciation: wee, ahn koor pahr-tee-kew-lyay
          meaning: Yes, for a private lesson.
        - target: Pas avant jeudi.
          pronunciation: pah zah-vahn zhuh-dee
          meaning: Not until Thursday.
    overnight:
      target: On peut laisser les skis ici la nuit ?
      pronunciation: ohn puh leh-say lay skee ee-see lah nwee
      english: Can we leave the skis here overnight?
      responses:
        - target: Oui, les chaussures aussi.
          pronunciation: wee, lay shoh-sewr oh-see
          meaning: Yes, the boots too.
        - target: Il y a des casiers à louer.
          pronunciation: eel yah day kah-zyay ah loo-ay
          meaning: There are lockers for hire.
  On the mountain:
    snow:
      target: Comment est la neige en haut ?
      pronunciation: koh-mahn eh lah nehzh ahn oh
      english: What’s the snow like at the top?
      responses:
        - target: De la poudreuse !
          pronunciation: duh lah poo-druhz
          meaning: Powder!
        - target: Verglacée ce matin.
          pronunciation: vehr-glah-say suh mah-tan
          meaning: Icy this morning.
    easy-way:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Quelle est la piste la plus facile pour descendre ?
      pronunciation: kehl eh lah peest lah plew fah-seel poor day-sahndr
      english: Which is the easiest run down?
      responses:
        - target: La bleue, par la forêt.
          pronunciation: lah bluh, pahr lah foh-reh
          meaning: The blue, through the forest.
        - target: Redescendez en télécabine.
          pronunciation: ruh-day-sahn-day ahn tay-lay-kah-been
          meaning: Take the gondola down.
    slow:
      target: Vous pouvez ralentir le télésiège ?
      pronunciation: voo poo-vay rah-lahn-teer luh tay-lay-syehzh
      english: Could you slow the chairlift down?
      responses:
        - target: Oui, avancez jusqu’au trait.
          pronunciation: wee, ah-vahn-say zhews-koh treh
          meaning: Yes, move up to the line.
        - target: Mettez l’enfant de mon côté.
          pronunciation: meh-tay lahn-fahn duh mohn koh-tay
          meaning: Put the child on my side.
    bar:
      speakerRole: staff
      target: On baisse la barre ?
      pronunciation: ohn behs lah bahr
      english: Shall we lower the bar?
      responses:
        - target: Oui, allez-y.
          pronunciation: wee, ah-lay zee
          meaning: Yes, go ahead.
        - target: Attendez, mes bâtons !
          pronunciation: ah-tahn-day, may bah-tohn
          meaning: Wait, my poles!
    avalanche:
      answerInput: number
      target: Quel est le risque d’avalanche ?
      pronunciation: kehl eh luh reesk dah-vah-lahnsh
      english: What’s the avalanche risk?
      responses:
        - target: Trois sur cinq, c’est dangereux.
          pronunciation: trwah sewr sank, seh dahnzh-ruh
          meaning: Three out of five, which is dangerous.
        - target: Fort, restez sur les pistes ouvertes.
          pronunciation: for, rehs-tay sewr lay peest oo-vehrt
          meaning: High, so stay on the open pistes.
    last-lift:
      isKeyPhrase: true
      answerInput: time
      target: La liaison ferme à quelle heure ?
      pronunciation: lah lyeh-zohn fehrm ah kehl uhr
      english: When does the connecting lift close?
      responses:
        - target: À seize heures quinze.
          pronunciation: ah sehz uhr kanz
          meaning: At quarter past four.
        - target: Bientôt, allez-y maintenant.
          pronunciation: byan-toh, ah-lay zee mant-nahn
          meaning: Soon, go now.
    shuttle:
      target: La navette pour le village passe où ?
      pronunciation: lah nah-veht poor luh vee-lahzh pahs oo
      english: Where does the village ski bus stop?
      responses:
        - target: Au pied des pistes.
          pronunciation: oh pyay day peest
          meaning: At the foot of the slopes.
        - target: Derrière les caisses.
          pronunciation: deh-ryehr lay kehs
          meaning: Behind the ticket office.
  Problems:
    injured:
      target: Il y a un blessé sur la piste.
      pronunciation: eel yah an bleh-say sewr lah peest
      english: Someone is injured on the piste.
      responses:
        - target: Quelle piste, quelle balise ?
          pronunciation: kehl peest, kehl bah-leez
          meaning: Which run, and which marker number?
          answers:
            - target: Je vous montre sur le plan.
              pronunciation: zhuh voo mohntr sewr luh plahn
              english: I’ll show you on the map.
            - target: Je vous lis le panneau.
              pronunciation: zhuh voo lee luh pah-noh
              english: I’ll read you the sign.
        - target: Ne le déplacez pas, les pisteurs arrivent.
          pronunciation: nuh luh day-plah-say pah, lay pees-tuhr ah-reev
          meaning: Don’t move them, the ski patrol is coming.
    pass-fails:
      target: Mon forfait ne bipe pas.
      pronunciation: mohn for-feh nuh beep pah
      english: My lift pass isn’t scanning.
      responses:
        - target: Éloignez-le du téléphone.
          pronunciation: ay-lwah-nyay luh dew tay-lay-fon
          meaning: Keep it away from your phone.
        - target: Il n’est pas valable sur ce secteur.
          pronunciation: eel neh pah vah-lahbl sewr suh sehk-tuhr
          meaning: It’s not valid in this sector.
    skis-taken:
      target: Quelqu’un est parti avec mes skis.
      pronunciation: kehl-kan eh pahr-tee ah-vehk may skee
      english: Someone has gone off with my skis.
      responses:
        - target: Il reste une paire semblable ?
          pronunciation: eel rehst ewn pehr sahn-blahbl
          meaning: Is there a similar pair left behind?
          answers:
            - target: Oui, celle-ci.
              pronunciation: wee, sehl see
              english: Yes, this one.
            - target: Non, aucune.
              pronunciation: nohn, oh-kewn
              english: No, none.
        - target: Appelez votre loueur.
          pronunciation: ah-play votr loo-uhr
          meaning: Ring your hire shop.
