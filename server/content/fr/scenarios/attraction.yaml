note: >-
  Say “Bonjour” at the ticket desk and the bag check. Popular places sell timed tickets, and many refuse suitcases. In a theatre,
  “l’orchestre” is the stalls and “l’entracte” the interval, and latecomers may have to wait for a break.
sections:
  Tickets:
    booked-online:
      speakerRole: staff
      target: Vous avez déjà vos billets ?
      pronunciation: voo zah-vay day-zhah voh bee-yeh
      english: Do you have your tickets already?
      responses:
        - target: Oui, sur mon téléphone.
          pronunciation: wee, sewr mohn tay-lay-fon
          meaning: Yes, on my phone.
        - target: Non, où est la billetterie ?
          pronunciation: nohn, oo eh lah bee-yeh-tree
          meaning: No, where’s the ticket office?
    buy-family-tickets:
      intent: buy_family_tickets
      target: '{adults} et {children}, s’il vous plaît.'
      pronunciation: '{adults} ay {children}, seel voo pleh'
      english: '{adults} and {children}, please.'
      slots: {adults: adults, children: children}
      responses:
        - target: Vous pouvez me préciser l’âge, pour le tarif enfant ?
          pronunciation: voo poo-vay muh pray-see-zay lahzh, poor luh tah-reef ahn-fahn
          meaning: Could you tell me the age, for the child rate?
          answers:
            - target: '{age}.'
              pronunciation: '{age}'
              english: '{age}.'
              slots: {age: child_age}
            - target: Moins d’un an.
              pronunciation: mwan dan nahn
              english: Under a year old.
        - target: Voilà vos billets, bonne visite.
          pronunciation: vwah-lah voh bee-yeh, bon vee-zeet
          meaning: Here are your tickets. Enjoy your visit.
    ask-tickets-available:
      intent: ask_tickets_available
      target: Il reste des places ?
      pronunciation: eel rehst day plahs
      english: Are there any tickets left?
      responses:
        - target: Oui, pour combien de personnes ?
          pronunciation: wee, poor kohn-byan duh pehr-son
          meaning: Yes, for how many people?
          answers:
            - target: Pour {people}.
              pronunciation: poor {people}
              english: For {people}.
              slots: {people: people}
            - target: Juste pour moi.
              pronunciation: zhewst poor mwah
              english: Just for me.
        - target: Non, c’est complet.
          pronunciation: nohn, seh kohn-pleh
          meaning: No, it’s sold out.
    ask-family-ticket:
      intent: ask_family_ticket
      target: Il y a un tarif famille ?
      pronunciation: eel yah an tah-reef fah-meey
      english: Is there a family ticket?
      responses:
        - target: Oui, à partir de quatre personnes.
          pronunciation: wee, ah pahr-teer duh kahtr pehr-son
          meaning: Yes, for four people or more.
        - target: Non, mais les enfants paient moins.
          pronunciation: nohn, meh lay zahn-fahn peh mwan
          meaning: No, but children pay less.
    collect-booked-tickets:
      intent: collect_booked_tickets
      target: Je viens retirer mes billets.
      pronunciation: zhuh vyan ruh-tee-ray may bee-yeh
      english: I’m here to collect my tickets.
      responses:
        - target: À quel nom ?
          pronunciation: ah kehl nohn
          meaning: Under what name?
          answers:
            - target: Au nom de {name}.
              pronunciation: oh nohn duh {name}
              english: Under the name {name}.
              slots: {name: surname}
            - target: Le nom est sur cette confirmation.
              pronunciation: luh nohn eh sewr seht kohn-feer-mah-syohn
              english: The name is on this confirmation.
        - target: Pas besoin, le code sur le téléphone suffit.
          pronunciation: pah buh-zwan, luh kod sewr luh tay-lay-fon sew-fee
          meaning: No need. The code on your phone is enough.
    ask-right-queue:
      intent: ask_right_queue
      target: C’est la file pour entrer ?
      pronunciation: seh lah feel poor ahn-tray
      english: Is this the queue to get in?
      responses:
        - target: Oui, c’est ici.
          pronunciation: wee, seh tee-see
          meaning: Yes, this is it.
        - target: Non, c’est pour acheter les billets.
          pronunciation: nohn, seh poor ahsh-tay lay bee-yeh
          meaning: No, it’s for buying tickets.
    ask-fast-track:
      intent: ask_fast_track
      target: Il existe un billet coupe-file ?
      pronunciation: eel ehg-zeest an bee-yeh koop feel
      english: Is there a fast-track ticket?
      responses:
        - target: Oui, avec un supplément.
          pronunciation: wee, ah-vehk an sew-play-mahn
          meaning: Yes, for an extra charge.
        - target: Non, tout le monde fait la queue.
          pronunciation: nohn, too luh mohnd feh lah kuh
          meaning: No, everyone queues.
    no-big-bags:
      speakerRole: staff
      target: Les gros sacs sont interdits.
      pronunciation: lay groh sahk sohn tan-tehr-dee
      english: Large bags aren’t allowed.
      responses:
        - target: Il y a une consigne ?
          pronunciation: eel yah ewn kohn-seeny
          meaning: Is there a cloakroom?
        - target: Celui-ci, ça va ?
          pronunciation: suh-lwee see, sah vah
          meaning: Is this one all right?
  Shows:
    show-seat:
      speakerRole: staff
      target: Je peux voir vos billets ? Je vais vous placer.
      pronunciation: zhuh puh vwahr voh bee-yeh, zhuh veh voo plah-say
      english: May I see your tickets? I’ll show you to your seats.
      responses:
        - target: Les voici, merci.
          pronunciation: lay vwah-see, mehr-see
          meaning: Here they are, thanks.
        - target: Un instant, je les cherche.
          pronunciation: an nan-stahn, zhuh lay shehrsh
          meaning: One moment, I’ll find them.
    ask-show-start:
      intent: ask_show_start
      target: Ça commence à quelle heure ?
      pronunciation: sah koh-mahns ah kehl uhr
      english: What time does it start?
      responses:
        - target: À vingt heures précises.
          pronunciation: ah van tuhr pray-seez
          meaning: At eight sharp.
        - target: Ça a déjà commencé.
          pronunciation: sah ah day-zhah koh-mahn-say
          meaning: It’s already started.
    ask-show-end:
      intent: ask_show_end
      target: Ça finit à quelle heure ?
      pronunciation: sah fee-nee ah kehl uhr
      english: What time does it finish?
      responses:
        - target: Vers vingt-deux heures trente.
          pronunciation: vehr vant-duh zuhr trahnt
          meaning: At about half past ten.
        - target: Dans une heure environ.
          pronunciation: dahn zewn uhr ahn-vee-rohn
          meaning: In about an hour.
    ask-find-seat:
      intent: ask_find_seat
      target: Où sont ces places ?
      pronunciation: oo sohn say plahs
      english: Where are these seats?
      responses:
        - target: En haut de l’escalier, à gauche.
          pronunciation: ahn oh duh lehs-kah-lyay, ah gohsh
          meaning: Up the stairs, on the left.
        - target: Ce n’est pas cette porte, c’est la suivante.
          pronunciation: suh neh pah seht port, seh lah swee-vahnt
          meaning: It’s not this door, it’s the next one.
    interval:
      target: Il y a un entracte ?
      pronunciation: eel yah an nahn-trahkt
      english: Is there an interval?
      responses:
        - target: Oui, de vingt minutes.
          pronunciation: wee, duh van mee-newt
          meaning: Yes, twenty minutes.
        - target: Non, c’est sans entracte.
          pronunciation: nohn, seh sahn zahn-trahkt
          meaning: No, there’s no interval.
    ask-feeding-time:
      intent: ask_feeding_time
      target: Les animaux sont nourris à quelle heure ?
      pronunciation: lay zah-nee-moh sohn noo-ree ah kehl uhr
      english: When are the animals fed?
      responses:
        - target: À onze heures et à quinze heures.
          pronunciation: ah ohnz uhr ay ah kanz uhr
          meaning: At eleven and at three.
        - target: C’est fini pour aujourd’hui.
          pronunciation: seh fee-nee poor oh-zhoor-dwee
          meaning: It’s over for today.
  Inside:
    ask-height-limit:
      intent: ask_height_limit
      target: Il y a une taille ou un âge minimum ?
      pronunciation: eel yah ewn tahy oo an nahzh mee-nee-mom
      english: Is there a minimum height or age?
      responses:
        - target: Il faut mesurer au moins un mètre dix.
          pronunciation: eel foh muh-zew-ray oh mwan an mehtr dees
          meaning: You must be at least one metre ten tall.
        - target: Non, mais les enfants doivent être accompagnés.
          pronunciation: nohn, meh lay zahn-fahn dwahv ehtr ah-kohn-pah-nyay
          meaning: No, but children must be accompanied.
    ask-lift-to-top:
      intent: ask_lift_to_top
      target: Il y a un ascenseur jusqu’en haut ?
      pronunciation: eel yah an nah-sahn-suhr zhews-kahn oh
      english: Is there a lift to the top?
      responses:
        - target: Oui, la file est à droite.
          pronunciation: wee, lah feel eh tah drwaht
          meaning: Yes, the queue is on the right.
        - target: Non, seulement l’escalier.
          pronunciation: nohn, suhl-mahn lehs-kah-lyay
          meaning: No, only the stairs.
    ask-wheelchair-spaces:
      intent: ask_wheelchair_spaces
      target: Vous avez des places pour les fauteuils roulants ?
      pronunciation: voo zah-vay day plahs poor lay foh-tuhy roo-lahn
      english: Do you have wheelchair spaces?
      responses:
        - target: Oui, je vous accompagne.
          pronunciation: wee, zhuh voo zah-kohn-pahny
          meaning: Yes, I’ll take you there.
        - target: Oui, mais il faut les réserver.
          pronunciation: wee, meh eel foh lay ray-zehr-vay
          meaning: Yes, but they have to be booked.
    ask-hearing-loop:
      intent: ask_hearing_loop
      target: Il y a une boucle magnétique pour les appareils auditifs ?
      pronunciation: eel yah ewn bookl mah-nyay-teek poor lay zah-pah-rehy oh-dee-teef
      english: Is there a loop for hearing aids?
      responses:
        - target: Oui, dans toute la salle.
          pronunciation: wee, dahn toot lah sahl
          meaning: Yes, throughout the hall.
        - target: Non, mais on prête des casques.
          pronunciation: nohn, meh ohn preht day kahsk
          meaning: No, but we lend headsets.
    ask-quiet-space:
      intent: ask_quiet_space
      target: Il y a un endroit calme pour faire une pause ?
      pronunciation: eel yah an nahn-drwah kahlm poor fehr ewn pohz
      english: Is there somewhere quiet to take a break?
      responses:
        - target: Oui, je vais vous y conduire.
          pronunciation: wee, zhuh veh voo zee kohn-dweer
          meaning: Yes, I’ll take you there.
        - target: Le plus calme, c’est dehors.
          pronunciation: luh plew kahlm, seh duh-or
          meaning: The quietest place is outside.
    ask-bring-food:
      intent: ask_bring_food
      target: On peut apporter à manger ?
      pronunciation: ohn puh ah-por-tay ah mahn-zhay
      english: Can we bring our own food?
      responses:
        - target: Oui, il y a une aire de pique-nique.
          pronunciation: wee, eel yah ewn ehr duh peek-neek
          meaning: Yes, there’s a picnic area.
        - target: Non, seulement de l’eau.
          pronunciation: nohn, suhl-mahn duh loh
          meaning: No, only water.
    ask-gift-shop:
      intent: ask_gift_shop
      target: Où est la boutique ?
      pronunciation: oo eh lah boo-teek
      english: Where’s the gift shop?
      responses:
        - target: Juste avant la sortie.
          pronunciation: zhewst ah-vahn lah sor-tee
          meaning: Just before the exit.
        - target: Elle vient de fermer.
          pronunciation: ehl vyan duh fehr-may
          meaning: It’s just closed.
    ask-first-aid:
      intent: ask_first_aid
      target: Où est le poste de secours ?
      pronunciation: oo eh luh post duh suh-koor
      english: Where’s the first aid point?
      responses:
        - target: À côté de l’accueil.
          pronunciation: ah koh-tay duh lah-kuhy
          meaning: Next to reception.
        - target: Restez ici, j’appelle un secouriste.
          pronunciation: rehs-tay ee-see, zhah-pehl an suh-koo-reest
          meaning: Stay here, I’ll call a first-aider.
  Pools and spas:
    ask-changing-rooms:
      intent: ask_changing_rooms
      target: Où sont les vestiaires ?
      pronunciation: oo sohn lay vehs-tyehr
      english: Where are the changing rooms?
      responses:
        - target: Au fond du couloir.
          pronunciation: oh fohn dew koo-lwahr
          meaning: At the end of the corridor.
        - target: En bas, à droite.
          pronunciation: ahn bah, ah drwaht
          meaning: Downstairs, on the right.
    ask-bath-rules:
      intent: ask_bath_rules
      target: Il faut porter un maillot de bain ici ?
      pronunciation: eel foh por-tay an mah-yoh duh ban ee-see
      english: Do I have to wear a swimsuit here?
      responses:
        - target: Oui, le maillot est obligatoire.
          pronunciation: wee, luh mah-yoh eh toh-blee-gah-twahr
          meaning: Yes, a swimsuit is compulsory.
        - target: Oui, mais les shorts sont interdits.
          pronunciation: wee, meh lay short sohn tan-tehr-dee
          meaning: Yes, but swimming shorts aren’t allowed.
        - target: Non, ici c’est sans maillot.
          pronunciation: nohn, ee-see seh sahn mah-yoh
          meaning: No, swimsuits aren’t worn here.
