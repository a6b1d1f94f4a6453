note: >-
  Say “Bonjour” to the guard who checks your bag, and to any attendant before you ask a question. Popular sights need a timed ticket, and
  many museums close on Monday or Tuesday. Bring proof of age for reductions, and leave suitcases elsewhere.
sections:
  Tickets:
    buy-museum-tickets:
      intent: buy_museum_tickets
      target: '{adults}, s’il vous plaît.'
      pronunciation: '{adults}, seel voo pleh'
      english: '{adults}, please.'
      slots: {adults: adults}
      responses:
        - target: Avec l’audioguide ?
          pronunciation: ah-vehk loh-dyoh-geed
          meaning: With the audio guide?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
        - target: Il n’y a plus de place avant quinze heures.
          pronunciation: eel nyah plew duh plahs ah-vahn kanz uhr
          meaning: There are no places left before three.
    tickets:
      answerInput: price
      target: '{tickets}, s’il vous plaît.'
      pronunciation: '{tickets}, seel voo pleh'
      english: '{tickets}, please.'
      slots: {tickets: entries}
      responses:
        - target: Plein tarif ?
          pronunciation: plan tah-reef
          meaning: Full price?
          answers:
            - target: Oui, plein tarif.
              pronunciation: wee, plan tah-reef
              english: Yes, full price.
            - target: Non, tarif réduit.
              pronunciation: nohn, tah-reef ray-dwee
              english: No, the reduced rate.
        - target: Avec l’exposition temporaire ?
          pronunciation: ah-vehk lehks-poh-zee-syohn tahn-poh-rehr
          meaning: Including the temporary exhibition?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    student:
      intent: ask_student_discount
      target: Il y a un tarif étudiant ?
      pronunciation: eel yah an tah-reef ay-tew-dyahn
      english: Is there a student rate?
      responses:
        - target: Oui, avec un justificatif.
          pronunciation: wee, ah-vehk an zhews-tee-fee-kah-teef
          meaning: Yes, with proof.
        - target: Ça dépend de votre âge.
          pronunciation: sah day-pahn duh votr ahzh
          meaning: It depends on your age.
    children:
      intent: ask_children_free
      target: C’est gratuit pour les enfants ?
      pronunciation: seh grah-twee poor lay zahn-fahn
      english: Is it free for children?
      responses:
        - target: Oui, jusqu’à dix-huit ans.
          pronunciation: wee, zhews-kah deez-weet ahn
          meaning: Yes, until they turn eighteen.
        - target: Ils ont quel âge ?
          pronunciation: eel zohn kehl ahzh
          meaning: How old are they?
          answers:
            - target: Le plus grand a {age}.
              pronunciation: luh plew grahn ah {age}
              english: The eldest is {age}.
              slots: {age: child_age=10}
            - target: Je vous écris leurs âges.
              pronunciation: zhuh voo zay-kree luhr zahzh
              english: I’ll write their ages down for you.
    senior:
      intent: ask_senior_discount
      target: Vous faites une réduction pour les retraités ?
      pronunciation: voo feht ewn ray-dewk-syohn poor lay ruh-treh-tay
      english: Do you give a discount to pensioners?
      responses:
        - target: Oui, dès soixante-cinq ans.
          pronunciation: wee, deh swah-sahnt-sank ahn
          meaning: Yes, from sixty-five.
        - target: Non, c’est le plein tarif.
          pronunciation: nohn, seh luh plan tah-reef
          meaning: No, it’s full price.
    companion:
      intent: ask_companion_free
      target: Est-ce que l’accompagnateur d’une personne handicapée doit payer ?
      pronunciation: ehs kuh lah-kohn-pah-nyah-tuhr dewn pehr-son ahn-dee-kah-pay dwah pay-yay
      english: Does a disabled visitor’s companion have to pay?
      responses:
        - target: Non, c’est gratuit avec un justificatif.
          pronunciation: nohn, seh grah-twee ah-vehk an zhews-tee-fee-kah-teef
          meaning: No, it’s free with proof.
        - target: Il a droit au tarif réduit.
          pronunciation: eel ah drwah oh tah-reef ray-dwee
          meaning: They get the reduced rate.
    country:
      speakerRole: staff
      target: Vous venez de quel pays ?
      pronunciation: voo vuh-nay duh kehl pay-ee
      english: Which country are you from?
      responses:
        - target: '{country}.'
          pronunciation: '{country}'
          meaning: '{country}.'
          slots: {country: from_country}
        - target: D’Irlande.
          pronunciation: deer-lahnd
          meaning: From Ireland.
    pass:
      target: Ce pass est accepté ici ?
      pronunciation: suh pahs eh tahk-sehp-tay ee-see
      english: Is this pass accepted here?
      responses:
        - target: Oui, je le scanne.
          pronunciation: wee, zhuh luh skahnn
          meaning: Yes, I’ll scan it.
        - target: Pas pour l’exposition.
          pronunciation: pah poor lehks-poh-zee-syohn
          meaning: Not for the exhibition.
  Getting in:
    queue:
      target: C’est la file pour ceux qui ont un billet ?
      pronunciation: seh lah feel poor suh kee ohn tan bee-yeh
      english: Is this the queue for ticket holders?
      responses:
        - target: Oui, c’est bien ici.
          pronunciation: wee, seh byan nee-see
          meaning: Yes, this is it.
        - target: Non, c’est l’autre entrée.
          pronunciation: nohn, seh lohtr ahn-tray
          meaning: No, it’s the other entrance.
    slot:
      speakerRole: staff
      target: Vous avez réservé un créneau ?
      pronunciation: voo zah-vay ray-zehr-vay an kray-noh
      english: Have you booked a time slot?
      responses:
        - target: Oui, pour {time}.
          pronunciation: wee, poor {time}
          meaning: Yes, for {time}.
          slots: {time: time=11:00}
        - target: Non, il reste des places ?
          pronunciation: nohn, eel rehst day plahs
          meaning: No, are there any places left?
    bag-check:
      speakerRole: staff
      target: Ouvrez votre sac, s’il vous plaît.
      pronunciation: oo-vray votr sahk, seel voo pleh
      english: Open your bag, please.
      responses:
        - target: Voilà, allez-y.
          pronunciation: vwah-lah, ah-lay zee
          meaning: There you are, go ahead.
        - target: J’ai une gourde, ça va ?
          pronunciation: zhay ewn goord, sah vah
          meaning: I have a water bottle. Is that all right?
    late:
      target: On a raté notre créneau, on peut entrer ?
      pronunciation: ohn nah rah-tay notr kray-noh, ohn puh ahn-tray
      english: We’ve missed our slot. Can we go in?
      responses:
        - target: Ça ira, passez.
          pronunciation: sah ee-rah, pah-say
          meaning: That’s fine, go through.
        - target: Voyez avec la billetterie.
          pronunciation: vwah-yay ah-vehk lah bee-yeh-tree
          meaning: Ask at the ticket office.
    last-entry:
      intent: ask_last_entry
      target: La dernière entrée est à quelle heure ?
      pronunciation: lah dehr-nyehr ahn-tray eh tah kehl uhr
      english: When is last entry?
      responses:
        - target: Une heure avant la fermeture.
          pronunciation: ewn uhr ah-vahn lah fehr-muh-tewr
          meaning: An hour before closing.
        - target: La caisse vient de fermer.
          pronunciation: lah kehs vyan duh fehr-may
          meaning: The ticket desk has just closed.
    state-online-booking:
      intent: state_online_booking
      target: J’ai réservé en ligne.
      pronunciation: zhay ray-zehr-vay ahn leeny
      english: I’ve booked online.
      responses:
        - target: Montrez-moi le code.
          pronunciation: mohn-tray mwah luh kod
          meaning: Show me the code.
        - target: Prenez la file de droite.
          pronunciation: pruh-nay lah feel duh drwaht
          meaning: Take the queue on the right.
  Before you start:
    cloakroom:
      intent: ask_cloakroom
      target: Il y a un vestiaire ?
      pronunciation: eel yah an vehs-tyehr
      english: Is there a cloakroom?
      responses:
        - target: Des casiers, au sous-sol.
          pronunciation: day kah-zyay, oh soo-sol
          meaning: Lockers, in the basement.
        - target: Non, gardez vos affaires.
          pronunciation: nohn, gahr-day voh zah-fehr
          meaning: No, keep your things with you.
    backpack:
      speakerRole: staff
      target: Portez votre sac à dos devant, s’il vous plaît.
      pronunciation: por-tay votr sahk ah doh duh-vahn, seel voo pleh
      english: Please wear your rucksack on your front.
      responses:
        - target: D’accord, pardon.
          pronunciation: dah-kor, pahr-dohn
          meaning: All right, sorry.
        - target: Je peux le déposer quelque part ?
          pronunciation: zhuh puh luh day-poh-zay kehl-kuh pahr
          meaning: Can I leave it somewhere?
    audio-guide:
      intent: ask_audio_guide
      target: Vous avez un audioguide en anglais ?
      pronunciation: voo zah-vay an noh-dyoh-geed ahn nahn-gleh
      english: Do you have an audio guide in English?
      responses:
        - target: Oui, contre une pièce d’identité.
          pronunciation: wee, kohntr ewn pyehs dee-dahn-tee-tay
          meaning: Yes, if you leave some ID.
        - target: C’est sur votre téléphone.
          pronunciation: seh sewr votr tay-lay-fon
          meaning: It’s on your phone.
    tour:
      target: Il y a une visite guidée aujourd’hui ?
      pronunciation: eel yah ewn vee-zeet gee-day oh-zhoor-dwee
      english: Is there a guided tour today?
      responses:
        - target: À quinze heures, en français.
          pronunciation: ah kanz uhr, ahn frahn-seh
          meaning: At three, in French.
        - target: Elle est déjà complète.
          pronunciation: ehl eh day-zhah kohn-pleht
          meaning: It’s already full.
    map:
      target: Je peux avoir un plan des salles ?
      pronunciation: zhuh puh ah-vwahr an plahn day sahl
      english: Can I have a floor plan?
      responses:
        - target: En quelle langue ?
          pronunciation: ahn kehl lahng
          meaning: In which language?
          answers:
            - target: En anglais.
              pronunciation: ahn nahn-gleh
              english: In English.
            - target: En français.
              pronunciation: ahn frahn-seh
              english: In French.
        - target: Servez-vous sur le présentoir.
          pronunciation: sehr-vay voo sewr luh pray-zahn-twahr
          meaning: Take one from the stand.
    duration:
      answerInput: number
      target: Il faut combien de temps pour tout voir ?
      pronunciation: eel foh kohn-byan duh tahn poor too vwahr
      english: How long does it take to see everything?
      responses:
        - target: Deux bonnes heures.
          pronunciation: duh bon zuhr
          meaning: A good two hours.
        - target: Une heure suffit.
          pronunciation: ewn uhr sew-fee
          meaning: An hour is enough.
    highlights:
      intent: ask_museum_highlights
      target: Qu’est-ce qu’il ne faut pas manquer ?
      pronunciation: kehs keel nuh foh pah mahn-kay
      english: What shouldn’t we miss?
      responses:
        - target: La grande salle du premier.
          pronunciation: lah grahnd sahl dew pruh-myay
          meaning: The main room on the first floor.
        - target: Je vous l’entoure sur le plan.
          pronunciation: zhuh voo lahn-toor sewr luh plahn
          meaning: I’ll circle it on the map.
    activity:
      target: Vous avez un livret pour les enfants ?
      pronunciation: voo zah-vay an lee-vreh poor lay zahn-fahn
      english: Is there a booklet for children?
      responses:
        - target: Oui, avec un jeu de piste.
          pronunciation: wee, ah-vehk an zhuh duh peest
          meaning: Yes, with a treasure hunt.
        - target: Seulement en français.
          pronunciation: suhl-mahn ahn frahn-seh
          meaning: Only in French.
    step-free:
      intent: ask_step_free_route
      target: On peut visiter sans prendre d’escalier ?
      pronunciation: ohn puh vee-zee-tay sahn prahndr dehs-kah-lyay
      english: Can we get round without using stairs?
      responses:
        - target: Oui, tout est accessible.
          pronunciation: wee, too teh tahk-seh-seebl
          meaning: Yes, it’s all accessible.
        - target: Seulement le rez-de-chaussée.
          pronunciation: suhl-mahn luh rayd-shoh-say
          meaning: Only the ground floor.
    stool:
      target: Vous prêtez des sièges pliants ?
      pronunciation: voo preh-tay day syehzh plee-yahn
      english: Do you lend folding stools?
      responses:
        - target: Oui, au vestiaire.
          pronunciation: wee, oh vehs-tyehr
          meaning: Yes, at the cloakroom.
        - target: Non, mais il y a des bancs.
          pronunciation: nohn, meh eel yah day bahn
          meaning: No, but there are benches.
    ask-guided-tour-time:
      intent: ask_guided_tour_time
      target: La prochaine visite en anglais est à quelle heure ?
      pronunciation: lah proh-shehn vee-zeet ahn nahn-gleh eh tah kehl uhr
      english: When’s the next tour in English?
      responses:
        - target: À quatorze heures trente.
          pronunciation: ah kah-torz uhr trahnt
          meaning: At half past two.
        - target: Il n’y en a pas aujourd’hui.
          pronunciation: eel nyahn nah pah oh-zhoor-dwee
          meaning: There isn’t one today.
    ask-borrow-wheelchair:
      intent: ask_borrow_wheelchair
      target: Je peux emprunter un fauteuil roulant ?
      pronunciation: zhuh puh ahn-pran-tay an foh-tuhy roo-lahn
      english: Can I borrow a wheelchair?
      responses:
        - target: Oui, contre une pièce d’identité.
          pronunciation: wee, kohntr ewn pyehs dee-dahn-tee-tay
          meaning: Yes, if you leave some ID.
        - target: Ils sont tous pris pour le moment.
          pronunciation: eel sohn toos pree poor luh moh-mahn
          meaning: They’re all in use at the moment.
  Looking round:
    start:
      target: La visite commence par où ?
      pronunciation: lah vee-zeet koh-mahns pahr oo
      english: Where does the visit start?
      responses:
        - target: Par ici, suivez les flèches.
          pronunciation: pahr ee-see, swee-vay lay flehsh
          meaning: This way, follow the arrows.
        - target: Au dernier étage.
          pronunciation: oh dehr-nyay ray-tahzh
          meaning: On the top floor.
    photos:
      intent: ask_photos_allowed
      target: On a le droit de prendre des photos ?
      pronunciation: ohn nah luh drwah duh prahndr day foh-toh
      english: Are we allowed to take photos?
      responses:
        - target: Oui, sans flash.
          pronunciation: wee, sahn flahsh
          meaning: Yes, without flash.
        - target: Pas dans cette salle.
          pronunciation: pah dahn seht sahl
          meaning: Not in this room.
    find-work:
      target: Dans quelle salle est cette œuvre ?
      pronunciation: dahn kehl sahl eh seht uhvr
      english: Which room is this work in?
      responses:
        - target: Deux salles plus loin.
          pronunciation: duh sahl plew lwan
          meaning: Two rooms further on.
        - target: Elle est prêtée en ce moment.
          pronunciation: ehl eh preh-tay ahn suh moh-mahn
          meaning: It’s on loan at the moment.
    original:
      target: C’est l’original ?
      pronunciation: seh loh-ree-zhee-nahl
      english: Is this the original?
      responses:
        - target: Oui, il vient d’être restauré.
          pronunciation: wee, eel vyan dehtr rehs-toh-ray
          meaning: Yes, it’s just been restored.
        - target: Non, c’est une copie.
          pronunciation: nohn, seh tewn koh-pee
          meaning: No, it’s a copy.
    date:
      target: Ça date de quelle époque ?
      pronunciation: sah daht duh kehl ay-pok
      english: What period is this from?
      responses:
        - target: Du Moyen Âge.
          pronunciation: dew mwah-yeh nahzh
          meaning: The Middle Ages.
        - target: Du dix-huitième siècle.
          pronunciation: dew deez-wee-tyehm syehkl
          meaning: The eighteenth century.
    artist:
      target: Qui a peint ce tableau ?
      pronunciation: kee ah pan suh tah-bloh
      english: Who painted this picture?
      responses:
        - target: C’est écrit sur le cartel.
          pronunciation: seh tay-kree sewr luh kahr-tehl
          meaning: It’s on the label.
        - target: On ne connaît pas l’auteur.
          pronunciation: ohn nuh koh-neh pah loh-tuhr
          meaning: The artist is unknown.
    translations:
      target: Les explications existent en anglais ?
      pronunciation: lay zehks-plee-kah-syohn ehg-zeest ahn nahn-gleh
      english: Are the explanations available in English?
      responses:
        - target: Il y a des fiches à l’entrée.
          pronunciation: eel yah day feesh ah lahn-tray
          meaning: There are sheets by the door.
        - target: Scannez ce code.
          pronunciation: skah-nay suh kod
          meaning: Scan this code.
    sketch:
      target: Je peux dessiner ici ?
      pronunciation: zhuh puh day-see-nay ee-see
      english: May I sketch here?
      responses:
        - target: Au crayon seulement.
          pronunciation: oh kray-yohn suhl-mahn
          meaning: In pencil only.
        - target: Oui, sans gêner le passage.
          pronunciation: wee, sahn zheh-nay luh pah-sahzh
          meaning: Yes, as long as you don’t block the way.
    stand-back:
      speakerRole: staff
      target: Restez derrière la ligne, s’il vous plaît.
      pronunciation: rehs-tay deh-ryehr lah leeny, seel voo pleh
      english: Please stay behind the line.
      responses:
        - target: Pardon, je ne l’avais pas vue.
          pronunciation: pahr-dohn, zhuh nuh lah-veh pah vew
          meaning: Sorry, I didn’t see it.
        - target: Ici, ça va ?
          pronunciation: ee-see, sah vah
          meaning: Am I all right here?
    closed-room:
      target: Pourquoi cette salle est fermée ?
      pronunciation: poor-kwah seht sahl eh fehr-may
      english: Why is this room closed?
      responses:
        - target: On installe une exposition.
          pronunciation: ohn nan-stahl ewn ehks-poh-zee-syohn
          meaning: We’re installing an exhibition.
        - target: Elle rouvre cet après-midi.
          pronunciation: ehl roovr seht ah-preh mee-dee
          meaning: It reopens this afternoon.
    audio-broken:
      target: Mon audioguide ne fonctionne plus.
      pronunciation: mohn noh-dyoh-geed nuh fohnk-syon plew
      english: My audio guide has stopped working.
      responses:
        - target: Je vous l’échange.
          pronunciation: zhuh voo lay-shahnzh
          meaning: I’ll swap it.
        - target: Tapez le numéro de la salle.
          pronunciation: tah-pay luh new-may-roh duh lah sahl
          meaning: Key in the room number.
    lost-group:
      target: J’ai perdu mon groupe.
      pronunciation: zhay pehr-dew mohn groop
      english: I’ve lost my group.
      responses:
        - target: Ils sont dans la salle suivante.
          pronunciation: eel sohn dahn lah sahl swee-vahnt
          meaning: They’re in the next room.
        - target: Attendez-les à l’accueil.
          pronunciation: ah-tahn-day lay ah lah-kuhy
          meaning: Wait for them at reception.
  Leaving:
    re-entry:
      target: On peut sortir et revenir ?
      pronunciation: ohn puh sor-teer ay ruh-vuh-neer
      english: Can we go out and come back in?
      responses:
        - target: Oui, gardez votre billet.
          pronunciation: wee, gahr-day votr bee-yeh
          meaning: Yes, keep your ticket.
        - target: Non, toute sortie est définitive.
          pronunciation: nohn, toot sor-tee eh day-fee-nee-teev
          meaning: No, there’s no re-entry.
    cafe:
      target: Il y a un café dans le musée ?
      pronunciation: eel yah an kah-fay dahn luh mew-zay
      english: Is there a café in the museum?
      responses:
        - target: Oui, dans la cour.
          pronunciation: wee, dahn lah koor
          meaning: Yes, in the courtyard.
        - target: Juste un distributeur.
          pronunciation: zhewst an dees-tree-bew-tuhr
          meaning: Just a vending machine.
    postcard:
      target: Vous avez ce tableau en carte postale ?
      pronunciation: voo zah-vay suh tah-bloh ahn kahrt pos-tahl
      english: Do you have this painting as a postcard?
      responses:
        - target: Regardez sur le tourniquet.
          pronunciation: ruh-gahr-day sewr luh toor-nee-keh
          meaning: Look on the revolving rack.
        - target: Seulement en affiche.
          pronunciation: suhl-mahn ahn nah-feesh
          meaning: Only as a poster.
    locker:
      target: Mon casier ne s’ouvre plus.
      pronunciation: mohn kah-zyay nuh soovr plew
      english: My locker won’t open.
      responses:
        - target: C’est quel numéro ?
          pronunciation: seh kehl new-may-roh
          meaning: Which number is it?
          answers:
            - target: Venez, je vous montre.
              pronunciation: vuh-nay, zhuh voo mohntr
              english: Come with me, I’ll show you.
            - target: Je ne sais plus.
              pronunciation: zhuh nuh seh plew
              english: I can’t remember.
        - target: J’arrive avec la clé.
          pronunciation: zhah-reev ah-vehk lah klay
          meaning: I’m coming with the key.
    closing:
      speakerRole: staff
      target: Nous fermons dans un quart d’heure.
      pronunciation: noo fehr-mohn dahn zan kahr duhr
      english: We close in a quarter of an hour.
      responses:
        - target: La boutique est encore ouverte ?
          pronunciation: lah boo-teek eh tahn-kor oo-vehrt
          meaning: Is the shop still open?
        - target: Merci, on termine.
          pronunciation: mehr-see, ohn tehr-meen
          meaning: Thanks, we’re just finishing.
    exit:
      target: La sortie, c’est par où ?
      pronunciation: lah sor-tee, seh pahr oo
      english: Which way is the exit?
      responses:
        - target: Après la boutique.
          pronunciation: ah-preh lah boo-teek
          meaning: Past the shop.
        - target: En bas de l’escalier.
          pronunciation: ahn bah duh lehs-kah-lyay
          meaning: At the bottom of the stairs.
