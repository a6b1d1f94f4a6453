note: >-
  Speak quietly, cover your shoulders, and do not walk round during a service. Men take their hats off in a church and cover their heads in
  a synagogue. In a mosque, take off your shoes for the prayer hall, where women cover their hair. Towers, crypts and treasuries often need
  a ticket.
sections:
  Going in:
    visit-or-service:
      speakerRole: staff
      target: Vous venez pour visiter ou pour prier ?
      pronunciation: voo vuh-nay poor vee-zee-tay oo poor pree-yay
      english: Are you here to visit or to pray?
      responses:
        - target: Pour visiter.
          pronunciation: poor vee-zee-tay
          meaning: To visit.
        - target: Pour prier.
          pronunciation: poor pree-yay
          meaning: To pray.
    ask-visitors-welcome:
      intent: ask_visitors_welcome
      target: Les visiteurs peuvent entrer ?
      pronunciation: lay vee-zee-tuhr puhv ahn-tray
      english: May visitors go in?
      responses:
        - target: Oui, en silence.
          pronunciation: wee, ahn see-lahns
          meaning: Yes, but please be silent.
        - target: Pas pendant la cérémonie.
          pronunciation: pah pahn-dahn lah say-ray-moh-nee
          meaning: Not during the service.
    ask-visiting-hours:
      intent: ask_visiting_hours
      target: Quelles sont les heures de visite ?
      pronunciation: kehl sohn lay zuhr duh vee-zeet
      english: When is it open to visitors?
      responses:
        - target: De neuf heures à dix-huit heures.
          pronunciation: duh nuh vuhr ah dee-zwee tuhr
          meaning: From 9 am to 6 pm.
        - target: L’après-midi seulement.
          pronunciation: lah-preh mee-dee suhl-mahn
          meaning: Only in the afternoon.
    ask-worship-entry-fee:
      intent: ask_worship_entry_fee
      target: L’entrée est payante ?
      pronunciation: lahn-tray eh pay-yahnt
      english: Is there an entrance fee?
      responses:
        - target: Non, l’entrée est libre.
          pronunciation: nohn, lahn-tray eh leebr
          meaning: No, entry is free.
        - target: Seulement pour certaines parties.
          pronunciation: suhl-mahn poor sehr-tehn pahr-tee
          meaning: Only for some parts.
    ask-worship-step-free:
      intent: ask_worship_step_free
      target: Il y a un accès pour les fauteuils roulants ?
      pronunciation: eel yah an nahk-seh poor lay foh-tuhy roo-lahn
      english: Is there a way in for wheelchairs?
      responses:
        - target: Oui, par la porte sur le côté.
          pronunciation: wee, pahr lah port sewr luh koh-tay
          meaning: Yes, by the side door.
        - target: Malheureusement, il y a des marches.
          pronunciation: mah-luh-ruhz-mahn, eel yah day mahrsh
          meaning: Unfortunately there are steps.
  Dress:
    cover-shoulders:
      speakerRole: staff
      target: Merci de couvrir vos épaules.
      pronunciation: mehr-see duh koo-vreer voh zay-pohl
      english: Please cover your shoulders.
      responses:
        - target: Bien sûr, pardon.
          pronunciation: byan sewr, pahr-dohn
          meaning: Of course, sorry.
        - target: Je n’ai rien pour me couvrir.
          pronunciation: zhuh nay ryan poor muh koo-vreer
          meaning: I have nothing to cover up with.
    ask-dress-suitable:
      intent: ask_dress_suitable
      target: Ma tenue est correcte ?
      pronunciation: mah tuh-new eh koh-rehkt
      english: Am I dressed suitably?
      responses:
        - target: Oui, c’est très bien.
          pronunciation: wee, seh treh byan
          meaning: Yes, that’s fine.
        - target: Il faut couvrir les épaules et les genoux.
          pronunciation: eel foh koo-vreer lay zay-pohl ay lay zhuh-noo
          meaning: You need to cover your shoulders and knees.
    ask-cover-head:
      intent: ask_cover_head
      target: Je dois me couvrir la tête ?
      pronunciation: zhuh dwah muh koo-vreer lah teht
      english: Should I cover my head?
      responses:
        - target: Oui, s’il vous plaît.
          pronunciation: wee, seel voo pleh
          meaning: Yes, please.
        - target: Non, ce n’est pas nécessaire.
          pronunciation: nohn, suh neh pah nay-seh-sehr
          meaning: No, there’s no need.
    ask-borrow-scarf:
      intent: ask_borrow_scarf
      target: Je peux emprunter de quoi me couvrir ?
      pronunciation: zhuh puh ahn-pran-tay duh kwah muh koo-vreer
      english: Can I borrow something to cover up with?
      responses:
        - target: Oui, prenez un foulard à l’entrée.
          pronunciation: wee, pruh-nay an foo-lahr ah lahn-tray
          meaning: Yes, take a scarf at the entrance.
        - target: Désolé, on n’a rien à prêter.
          pronunciation: day-zoh-lay, ohn nah ryan ah preh-tay
          meaning: Sorry, we have nothing to lend you.
    ask-remove-shoes:
      intent: ask_remove_shoes
      target: Je dois enlever mes chaussures ?
      pronunciation: zhuh dwah ahnl-vay may shoh-sewr
      english: Should I take off my shoes?
      responses:
        - target: Non, gardez-les.
          pronunciation: nohn, gahr-day lay
          meaning: No, keep them on.
        - target: Oui, avant d’entrer dans la salle de prière.
          pronunciation: wee, ah-vahn dahn-tray dahn lah sahl duh pree-yehr
          meaning: Yes, before you go into the prayer hall.
  Looking round:
    service-starting:
      speakerRole: staff
      target: La cérémonie va commencer, les visites sont terminées.
      pronunciation: lah say-ray-moh-nee vah koh-mahn-say, lay vee-zeet sohn tehr-mee-nay
      english: The service is about to start, so visiting is over.
      responses:
        - target: D’accord, on sort.
          pronunciation: dah-kor, ohn sor
          meaning: All right, we’re leaving.
        - target: On peut rester au fond ?
          pronunciation: ohn puh rehs-tay oh fohn
          meaning: May we stay at the back?
    ask-photos-inside:
      intent: ask_photos_inside
      target: Les photos sont autorisées à l’intérieur ?
      pronunciation: lay foh-toh sohn toh-toh-ree-zay ah lan-tay-ryuhr
      english: Are photos allowed inside?
      responses:
        - target: Oui, sans flash.
          pronunciation: wee, sahn flahsh
          meaning: Yes, without flash.
        - target: Pas quand les gens prient.
          pronunciation: pah kahn lay zhahn pree
          meaning: Not when people are praying.
    ask-area-open:
      intent: ask_area_open
      target: Je peux entrer dans cette partie ?
      pronunciation: zhuh puh ahn-tray dahn seht pahr-tee
      english: May I go into this part?
      responses:
        - target: Oui, allez-y.
          pronunciation: wee, ah-lay zee
          meaning: Yes, go ahead.
        - target: Non, c’est réservé à la prière.
          pronunciation: nohn, seh ray-zehr-vay ah lah pree-yehr
          meaning: No, it’s reserved for prayer.
    ask-building-age:
      intent: ask_building_age
      target: Ce bâtiment date de quand ?
      pronunciation: suh bah-tee-mahn daht duh kahn
      english: How old is this building?
      responses:
        - target: Il a plusieurs siècles.
          pronunciation: eel ah plew-zyuhr syehkl
          meaning: It’s several centuries old.
        - target: Les dates sont sur le panneau, à l’entrée.
          pronunciation: lay daht sohn sewr luh pah-noh, ah lahn-tray
          meaning: The dates are on the board at the entrance.
    ask-light-candle:
      intent: ask_light_candle
      target: Je peux allumer un cierge ?
      pronunciation: zhuh puh ah-lew-may an syehrzh
      english: May I light a candle?
      responses:
        - target: Oui, l’offrande va dans le tronc.
          pronunciation: wee, loh-frahnd vah dahn luh trohn
          meaning: Yes, the offering goes in the box.
        - target: Ça ne se fait pas ici.
          pronunciation: sah nuh suh feh pah ee-see
          meaning: That isn’t done here.
    ask-donation:
      intent: ask_donation
      target: Où est-ce que je peux faire un don ?
      pronunciation: oo ehs kuh zhuh puh fehr an dohn
      english: Where can I make a donation?
      responses:
        - target: Près de la sortie, merci.
          pronunciation: preh duh lah sor-tee, mehr-see
          meaning: Near the exit, thank you.
        - target: À la borne, par carte.
          pronunciation: ah lah born, pahr kahrt
          meaning: At the terminal, by card.
  Services:
    ask-service-time:
      intent: ask_service_time
      target: Le prochain office est à quelle heure ?
      pronunciation: luh proh-sheh noh-fees eh tah kehl uhr
      english: What time is the next service?
      responses:
        - target: À dix-huit heures trente.
          pronunciation: ah deez-weet uhr trahnt
          meaning: At half past six.
        - target: Les horaires sont affichés à la porte.
          pronunciation: lay zoh-rehr sohn tah-fee-shay ah lah port
          meaning: The times are posted on the door.
    ask-attend-service:
      intent: ask_attend_service
      target: Je peux assister à l’office ?
      pronunciation: zhuh puh ah-sees-tay ah loh-fees
      english: May I attend the service?
      responses:
        - target: Oui, tout le monde est le bienvenu.
          pronunciation: wee, too luh mohnd eh luh byan-vuh-new
          meaning: Yes, everyone is welcome.
        - target: Aujourd’hui, c’est une cérémonie privée.
          pronunciation: oh-zhoor-dwee, seh tewn say-ray-moh-nee pree-vay
          meaning: Today it’s a private ceremony.
    ask-english-service:
      intent: ask_english_service
      target: Il y a un office en anglais ?
      pronunciation: eel yah an noh-fees ahn nahn-gleh
      english: Is there a service in English?
      responses:
        - target: Oui, une fois par semaine.
          pronunciation: wee, ewn fwah pahr suh-mehn
          meaning: Yes, once a week.
        - target: Non, pas ici.
          pronunciation: nohn, pah zee-see
          meaning: No, not here.
    ask-place-to-pray:
      intent: ask_place_to_pray
      target: Où est-ce que je peux prier ?
      pronunciation: oo ehs kuh zhuh puh pree-yay
      english: Where can I pray?
      responses:
        - target: Par ici, vous serez au calme.
          pronunciation: pahr ee-see, voo suh-ray oh kahlm
          meaning: This way. It’s quiet there.
        - target: Où vous voulez.
          pronunciation: oo voo voo-lay
          meaning: Wherever you like.
    sunday-mass:
      answerInput: time
      target: La messe du dimanche est à quelle heure ?
      pronunciation: lah mehs dew dee-mahnsh eh tah kehl uhr
      english: What time is Sunday Mass?
      responses:
        - target: À dix heures et demie.
          pronunciation: ah dee zuhr ay duh-mee
          meaning: At half past ten.
        - target: Il n’y a pas de messe ici cette semaine.
          pronunciation: eel nyah pah duh mehs ee-see seht suh-mehn
          meaning: There’s no Mass here this week.
    friday-prayer:
      answerInput: time
      target: La prière du vendredi est à quelle heure ?
      pronunciation: lah pree-yehr dew vahn-druh-dee eh tah kehl uhr
      english: What time is Friday prayer?
      responses:
        - target: Vers treize heures, venez en avance.
          pronunciation: vehr trehz uhr, vuh-nay ahn nah-vahns
          meaning: About one. Come early.
        - target: L’horaire est affiché à l’entrée.
          pronunciation: loh-rehr eh tah-fee-shay ah lahn-tray
          meaning: The time is posted at the entrance.
    ablutions:
      target: Où est la salle des ablutions ?
      pronunciation: oo eh lah sahl day zah-blew-syohn
      english: Where’s the room for washing before prayer?
      responses:
        - target: En bas, à gauche.
          pronunciation: ahn bah, ah gohsh
          meaning: Downstairs, on the left.
        - target: Celle des femmes est de l’autre côté.
          pronunciation: sehl day fahm eh duh lohtr koh-tay
          meaning: The women’s is on the other side.
