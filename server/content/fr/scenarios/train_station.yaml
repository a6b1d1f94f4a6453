note: >-
  Start with “Bonjour” at the desk and with the conductor. French high-speed trains need a seat reservation, and boarding closes a few
  minutes before departure. The platform, “la voie”, is often shown only about twenty minutes ahead. Times are given on the twenty-four-hour
  clock.
sections:
  Tickets:
    ticket-office:
      target: Où sont les guichets ?
      pronunciation: oo sohn lay gee-sheh
      english: Where is the ticket office?
      responses:
        - target: Dans le hall, à gauche.
          pronunciation: dahn luh ohl, ah gohsh
          meaning: In the main hall, on the left.
        - target: C’est fermé, utilisez les bornes.
          pronunciation: seh fehr-may, ew-tee-lee-zay lay born
          meaning: It’s closed, use the machines.
    single:
      target: Un aller simple pour Paris, s’il vous plaît.
      pronunciation: an nah-lay sanpl poor pah-ree, seel voo pleh
      english: A single to Paris, please.
      responses:
        - target: Pour aujourd’hui ?
          pronunciation: poor oh-zhoor-dwee
          meaning: For today?
        - target: Le prochain est complet.
          pronunciation: luh proh-shan eh kohn-pleh
          meaning: The next train is full.
    return:
      target: Deux allers-retours pour cette ville.
      pronunciation: duh zah-lay ruh-toor poor seht veel
      english: Two returns to this town.
      responses:
        - target: Vous revenez quand ?
          pronunciation: voo ruh-vuh-nay kahn
          meaning: When are you coming back?
        - target: Retour dans la journée ?
          pronunciation: ruh-toor dahn lah zhoor-nay
          meaning: Returning the same day?
    when:
      speakerRole: staff
      target: Vous voulez partir quand ?
      pronunciation: voo voo-lay pahr-teer kahn
      english: When do you want to leave?
      responses:
        - target: Le plus tôt possible.
          pronunciation: luh plew toh poh-seebl
          meaning: As soon as possible.
        - target: Demain matin.
          pronunciation: duh-man mah-tan
          meaning: Tomorrow morning.
    class:
      speakerRole: staff
      target: Première ou seconde classe ?
      pronunciation: pruh-myehr oo suh-gohnd klahs
      english: First or second class?
      responses:
        - target: En seconde.
          pronunciation: ahn suh-gohnd
          meaning: Second.
        - target: C’est combien en première ?
          pronunciation: seh kohn-byan ahn pruh-myehr
          meaning: How much is first?
    railcard:
      speakerRole: staff
      target: Vous avez une carte de réduction ?
      pronunciation: voo zah-vay ewn kahrt duh ray-dewk-syohn
      english: Do you have a railcard?
      responses:
        - target: Non, aucune.
          pronunciation: nohn, oh-kewn
          meaning: No, none.
        - target: Oui, la voici.
          pronunciation: wee, lah vwah-see
          meaning: Yes, here it is.
    seat:
      speakerRole: staff
      target: Fenêtre ou couloir ?
      pronunciation: fuh-nehtr oo koo-lwahr
      english: Window or aisle?
      responses:
        - target: Fenêtre, s’il vous plaît.
          pronunciation: fuh-nehtr, seel voo pleh
          meaning: Window, please.
        - target: Peu importe, mais côte à côte.
          pronunciation: puh an-port, meh koht ah koht
          meaning: Either, but side by side.
    cheaper:
      target: Il y a un train moins cher ?
      pronunciation: eel yah an tran mwan shehr
      english: Is there a cheaper train?
      responses:
        - target: Le régional, mais c’est plus long.
          pronunciation: luh ray-zhyoh-nahl, meh seh plew lohn
          meaning: The regional one, but it’s slower.
        - target: Pas aujourd’hui.
          pronunciation: pah oh-zhoor-dwee
          meaning: Not today.
    direct:
      target: C’est un train direct ?
      pronunciation: seh tan tran dee-rehkt
      english: Is it a direct train?
      responses:
        - target: Oui, sans changement.
          pronunciation: wee, sahn shahnzh-mahn
          meaning: Yes, no changes.
        - target: Non, il y a une correspondance.
          pronunciation: nohn, eel yah ewn koh-rehs-pohn-dahns
          meaning: No, there’s one change.
    duration:
      target: Le trajet dure combien de temps ?
      pronunciation: luh trah-zheh dewr kohn-byan duh tahn
      english: How long is the journey?
      responses:
        - target: Deux heures pile.
          pronunciation: duh zuhr peel
          meaning: Exactly two hours.
        - target: Trois quarts d’heure.
          pronunciation: trwah kahr duhr
          meaning: Three quarters of an hour.
    pass:
      target: J’ai un pass, il faut réserver une place ?
      pronunciation: zhay an pahs, eel foh ray-zehr-vay ewn plahs
      english: I have a rail pass. Do I need a seat reservation?
      responses:
        - target: Oui, c’est obligatoire.
          pronunciation: wee, seh toh-blee-gah-twahr
          meaning: Yes, it’s compulsory.
        - target: Pas sur ce train.
          pronunciation: pah sewr suh tran
          meaning: Not on this train.
    exchange:
      target: Je voudrais échanger mon billet.
      pronunciation: zhuh voo-dreh ay-shahn-zhay mohn bee-yeh
      english: I’d like to change my ticket.
      responses:
        - target: Il y a une différence à payer.
          pronunciation: eel yah ewn dee-fay-rahns ah pay-yay
          meaning: There’s a difference to pay.
        - target: Ce tarif n’est pas échangeable.
          pronunciation: suh tah-reef neh pah zay-shahn-zhahbl
          meaning: This fare can’t be changed.
    bike:
      target: Je peux prendre mon vélo dans le train ?
      pronunciation: zhuh puh prahndr mohn vay-loh dahn luh tran
      english: Can I take my bike on the train?
      responses:
        - target: Oui, dans la voiture de tête.
          pronunciation: wee, dahn lah vwah-tewr duh teht
          meaning: Yes, in the front coach.
        - target: Seulement sur réservation.
          pronunciation: suhl-mahn sewr ray-zehr-vah-syohn
          meaning: Only with a reservation.
    last:
      target: Le dernier train part à quelle heure ?
      pronunciation: luh dehr-nyay tran pahr ah kehl uhr
      english: When does the last train leave?
      responses:
        - target: À vingt-deux heures dix.
          pronunciation: ah vant-duh zuhr dees
          meaning: At ten past ten.
        - target: Il vient de partir.
          pronunciation: eel vyan duh pahr-teer
          meaning: It’s just left.
  Finding your train:
    platform:
      target: Mon train part de quelle voie ?
      pronunciation: mohn tran pahr duh kehl vwah
      english: Which platform does my train leave from?
      responses:
        - target: Voie sept.
          pronunciation: vwah seht
          meaning: Platform seven.
        - target: Ce n’est pas encore affiché.
          pronunciation: suh neh pah zahn-kor ah-fee-shay
          meaning: It’s not on the board yet.
    validate:
      target: Il faut valider ce billet ?
      pronunciation: eel foh vah-lee-day suh bee-yeh
      english: Do I need to validate this ticket?
      responses:
        - target: Non, montrez-le à bord.
          pronunciation: nohn, mohn-tray luh ah bor
          meaning: No, show it on board.
        - target: Oui, à la borne sur le quai.
          pronunciation: wee, ah lah born sewr luh keh
          meaning: Yes, at the machine on the platform.
    gate:
      target: Mon billet ne passe pas au portique.
      pronunciation: mohn bee-yeh nuh pahs pah oh por-teek
      english: My ticket won’t scan at the gate.
      responses:
        - target: Augmentez la luminosité.
          pronunciation: ohg-mahn-tay lah lew-mee-noh-zee-tay
          meaning: Turn up your screen brightness.
        - target: C’est pour un autre train.
          pronunciation: seh poor an nohtr tran
          meaning: It’s for a different train.
    coach:
      target: Où se trouve la voiture quinze ?
      pronunciation: oo suh troov lah vwah-tewr kanz
      english: Where is coach fifteen?
      responses:
        - target: Tout au bout du quai.
          pronunciation: too toh boo dew keh
          meaning: At the far end of the platform.
        - target: Dans la deuxième rame.
          pronunciation: dahn lah duh-zyehm rahm
          meaning: In the second half of the train.
    right-train:
      target: C’est bien le train indiqué sur mon billet ?
      pronunciation: seh byan luh tran an-dee-kay sewr mohn bee-yeh
      english: Is this the train on my ticket?
      responses:
        - target: Oui, montez vite.
          pronunciation: wee, mohn-tay veet
          meaning: Yes, get on quickly.
        - target: Non, le vôtre est en face.
          pronunciation: nohn, luh vohtr eh tahn fahs
          meaning: No, yours is opposite.
    lockers:
      target: Il y a une consigne à bagages ?
      pronunciation: eel yah ewn kohn-seeny ah bah-gahzh
      english: Is there a left-luggage office?
      responses:
        - target: Oui, au sous-sol.
          pronunciation: wee, oh soo-sol
          meaning: Yes, on the lower level.
        - target: Pas dans cette gare.
          pronunciation: pah dahn seht gahr
          meaning: Not at this station.
    assistance:
      target: J’ai besoin d’aide pour monter dans le train.
      pronunciation: zhay buh-zwan dehd poor mohn-tay dahn luh tran
      english: I need help getting on the train.
      responses:
        - target: Vous avez réservé l’assistance ?
          pronunciation: voo zah-vay ray-zehr-vay lah-sees-tahns
          meaning: Have you booked assistance?
        - target: Un agent va vous accompagner.
          pronunciation: an nah-zhahn vah voo zah-kohn-pah-nyay
          meaning: A member of staff will take you.
    waiting-room:
      target: Je cherche la salle d’attente.
      pronunciation: zhuh shehrsh lah sahl dah-tahnt
      english: I’m looking for the waiting room.
      responses:
        - target: Derrière le kiosque.
          pronunciation: deh-ryehr luh kyosk
          meaning: Behind the news-stand.
        - target: Il n’y a que ces bancs.
          pronunciation: eel nyah kuh say bahn
          meaning: There are only these benches.
  On board:
    tickets:
      speakerRole: staff
      target: Bonjour, contrôle des billets.
      pronunciation: bohn-zhoor, kohn-trohl day bee-yeh
      english: Hello, tickets please.
      responses:
        - target: Il est sur mon téléphone.
          pronunciation: eel eh sewr mohn tay-lay-fon
          meaning: It’s on my phone.
        - target: Un instant, je le cherche.
          pronunciation: an nan-stahn, zhuh luh shehrsh
          meaning: One moment, I’m looking for it.
    my-seat:
      target: Pardon, je crois que c’est ma place.
      pronunciation: pahr-dohn, zhuh krwah kuh seh mah plahs
      english: Sorry, I think that’s my seat.
      responses:
        - target: Ah, excusez-moi.
          pronunciation: ah, ehks-kew-zay mwah
          meaning: Oh, I’m sorry.
        - target: Vous êtes dans quelle voiture ?
          pronunciation: voo zeht dahn kehl vwah-tewr
          meaning: Which coach are you in?
    free-seat:
      target: Il y a quelqu’un à cette place ?
      pronunciation: eel yah kehl-kan ah seht plahs
      english: Is anyone sitting here?
      responses:
        - target: Non, elle est libre.
          pronunciation: nohn, ehl eh leebr
          meaning: No, it’s free.
        - target: Oui, il revient.
          pronunciation: wee, eel ruh-vyan
          meaning: Yes, he’s coming back.
    suitcase:
      target: Où est-ce que je mets ma valise ?
      pronunciation: oo ehs kuh zhuh meh mah vah-leez
      english: Where do I put my suitcase?
      responses:
        - target: Dans le rangement, à l’entrée.
          pronunciation: dahn luh rahnzh-mahn, ah lahn-tray
          meaning: In the rack by the door.
        - target: Au-dessus de votre siège.
          pronunciation: oh duh-sew duh votr syehzh
          meaning: Above your seat.
    whose-bag:
      speakerRole: staff
      target: Ce bagage est à vous ?
      pronunciation: suh bah-gahzh eh tah voo
      english: Is this bag yours?
      responses:
        - target: Oui, c’est le mien.
          pronunciation: wee, seh luh myan
          meaning: Yes, it’s mine.
        - target: Non, il n’est pas à moi.
          pronunciation: nohn, eel neh pah zah mwah
          meaning: No, it isn’t mine.
    buffet:
      target: Il y a une voiture-bar ?
      pronunciation: eel yah ewn vwah-tewr bahr
      english: Is there a buffet car?
      responses:
        - target: Voiture quatre, en haut.
          pronunciation: vwah-tewr kahtr, ahn oh
          meaning: Coach four, upstairs.
        - target: Elle est fermée aujourd’hui.
          pronunciation: ehl eh fehr-may oh-zhoor-dwee
          meaning: It’s closed today.
    next-stop:
      target: Quelle est la prochaine gare ?
      pronunciation: kehl eh lah proh-shehn gahr
      english: What’s the next station?
      responses:
        - target: C’est le terminus.
          pronunciation: seh luh tehr-mee-news
          meaning: It’s the end of the line.
        - target: Dijon, dans dix minutes.
          pronunciation: dee-zhohn, dahn dee mee-newt
          meaning: Dijon, in ten minutes.
    no-ticket:
      target: Je n’ai pas pu acheter de billet.
      pronunciation: zhuh nay pah pew ahsh-tay duh bee-yeh
      english: I wasn’t able to buy a ticket.
      responses:
        - target: C’est plus cher à bord.
          pronunciation: seh plew shehr ah bor
          meaning: It costs more on board.
        - target: Vous avez pris le train où ?
          pronunciation: voo zah-vay pree luh tran oo
          meaning: Where did you get on?
  Problems:
    delay:
      target: Le train a combien de retard ?
      pronunciation: luh tran ah kohn-byan duh ruh-tahr
      english: How late is the train?
      responses:
        - target: Environ trente minutes.
          pronunciation: ahn-vee-rohn trahnt mee-newt
          meaning: About thirty minutes.
        - target: On ne sait pas encore.
          pronunciation: ohn nuh seh pah zahn-kor
          meaning: We don’t know yet.
    cancelled:
      target: Mon train est supprimé, qu’est-ce que je fais ?
      pronunciation: mohn tran eh sew-pree-may, kehs kuh zhuh feh
      english: My train is cancelled. What do I do?
      responses:
        - target: Prenez le suivant avec ce billet.
          pronunciation: pruh-nay luh swee-vahn ah-vehk suh bee-yeh
          meaning: Take the next one with this ticket.
        - target: Un car vous attend devant la gare.
          pronunciation: an kahr voo zah-tahn duh-vahn lah gahr
          meaning: A coach is waiting outside the station.
    connection:
      target: Je vais rater ma correspondance.
      pronunciation: zhuh veh rah-tay mah koh-rehs-pohn-dahns
      english: I’m going to miss my connection.
      responses:
        - target: L’autre train attendra.
          pronunciation: lohtr tran ah-tahn-drah
          meaning: The other train will wait.
        - target: Allez à l’accueil en arrivant.
          pronunciation: ah-lay ah lah-kuhy ahn nah-ree-vahn
          meaning: Go to the help desk when you arrive.
    missed:
      target: J’ai raté mon train.
      pronunciation: zhay rah-tay mohn tran
      english: I’ve missed my train.
      responses:
        - target: Il faut racheter un billet.
          pronunciation: eel foh rahsh-tay an bee-yeh
          meaning: You need to buy a new ticket.
        - target: Votre billet est valable toute la journée.
          pronunciation: votr bee-yeh eh vah-lahbl toot lah zhoor-nay
          meaning: Your ticket is valid all day.
    strike:
      target: Les trains circulent pendant la grève ?
      pronunciation: lay tran seer-kewl pahn-dahn lah grehv
      english: Are trains running during the strike?
      responses:
        - target: Un sur trois.
          pronunciation: an sewr trwah
          meaning: One in three.
        - target: Vérifiez la veille au soir.
          pronunciation: vay-ree-fyay lah vehy oh swahr
          meaning: Check the evening before.
    compensation:
      target: J’ai droit à un remboursement ?
      pronunciation: zhay drwah ah an rahn-boor-suh-mahn
      english: Am I entitled to a refund?
      responses:
        - target: Oui, faites la demande en ligne.
          pronunciation: wee, feht lah duh-mahnd ahn leeny
          meaning: Yes, claim online.
        - target: Pas pour un si petit retard.
          pronunciation: pah poor an see puh-tee ruh-tahr
          meaning: Not for such a short delay.
    announcement:
      target: Qu’est-ce qu’ils viennent d’annoncer ?
      pronunciation: kehs keel vyehn dah-nohn-say
      english: What did they just announce?
      responses:
        - target: Un changement de voie.
          pronunciation: an shahnzh-mahn duh vwah
          meaning: A change of platform.
        - target: Un bagage abandonné, on attend.
          pronunciation: an bah-gahzh ah-bahn-doh-nay, ohn nah-tahn
          meaning: An unattended bag, so we’re waiting.
    lost-bag:
      target: J’ai oublié un sac dans le train.
      pronunciation: zhay oo-blee-yay an sahk dahn luh tran
      english: I left a bag on the train.
      responses:
        - target: Quelle voiture, quelle place ?
          pronunciation: kehl vwah-tewr, kehl plahs
          meaning: Which coach and seat?
        - target: Voyez aux objets trouvés.
          pronunciation: vwah-yay oh zob-zheh troo-vay
          meaning: Try lost property.
    machine:
      target: La borne refuse ma carte.
      pronunciation: lah born ruh-fewz mah kahrt
      english: The machine won’t accept my card.
      responses:
        - target: Essayez celle d’à côté.
          pronunciation: ay-say-yay sehl dah koh-tay
          meaning: Try the next one.
        - target: Passez au guichet.
          pronunciation: pah-say oh gee-sheh
          meaning: Go to the ticket desk.
    wrong-train:
      target: Je crois que je ne suis pas dans le bon train.
      pronunciation: zhuh krwah kuh zhuh nuh swee pah dahn luh bohn tran
      english: I think I’m on the wrong train.
      responses:
        - target: Descendez au prochain arrêt.
          pronunciation: day-sahn-day oh proh-sheh nah-reh
          meaning: Get off at the next stop.
        - target: Montrez-moi votre billet.
          pronunciation: mohn-tray mwah votr bee-yeh
          meaning: Show me your ticket.
