note: >-
  Use a rank or book ahead, and ignore anyone who offers a ride inside a station or airport. Say “Bonjour”, sit in the back, and show the
  address in writing. Rounding up is enough of a tip.
countryNotes:
  - countryCodes: [FR]
    text: >-
      In France a green roof light means that the taxi is free, and a red one that it is taken.
sections:
  Finding a taxi:
    rank:
      intent: ask_taxi_rank
      target: Où est la station de taxis ?
      pronunciation: oo eh lah stah-syohn duh tahk-see
      english: Where’s the taxi rank?
      responses:
        - target: Devant la gare.
          pronunciation: duh-vahn lah gahr
          meaning: In front of the station.
        - target: Ici, il faut téléphoner.
          pronunciation: ee-see, eel foh tay-lay-foh-nay
          meaning: Here you have to phone.
    free:
      target: Bonjour, vous êtes libre ?
      pronunciation: bohn-zhoor, voo zeht leebr
      english: Hello, are you free?
      responses:
        - target: Oui, montez.
          pronunciation: wee, mohn-tay
          meaning: Yes, get in.
        - target: Prenez le premier de la file.
          pronunciation: pruh-nay luh pruh-myay duh lah feel
          meaning: Take the first in the line.
    now:
      target: Je voudrais un taxi tout de suite.
      pronunciation: zhuh voo-dreh an tahk-see toot sweet
      english: I’d like a taxi straight away.
      responses:
        - target: Vous êtes à quelle adresse ?
          pronunciation: voo zeht ah kehl ah-drehs
          meaning: What address are you at?
          answers:
            - target: À {address}.
              pronunciation: ah {address}
              english: At {address}.
              slots: {address: address}
            - target: '{place}.'
              pronunciation: '{place}'
              english: '{place}.'
              slots: {place: near_place}
        - target: Je n’ai aucune voiture disponible.
          pronunciation: zhuh nay oh-kewn vwah-tewr dees-poh-neebl
          meaning: I have no cars available.
    book:
      intent: book_taxi
      target: Je peux réserver un taxi pour {day} à {time} ?
      pronunciation: zhuh puh ray-zehr-vay an tahk-see poor {day} ah {time}
      english: Can I book a taxi for {day} at {time}?
      slots: {day: for_day=tomorrow, time: time=07:00}
      responses:
        - target: Pour aller où ?
          pronunciation: poor ah-lay oo
          meaning: Where to?
          answers:
            - target: '{place}.'
              pronunciation: '{place}'
              english: '{place}.'
              slots: {place: to_place=airport}
            - target: Je vous écris l’adresse.
              pronunciation: zhuh voo zay-kree lah-drehs
              english: I’ll write the address down for you.
        - target: Oui, laissez-moi un numéro.
          pronunciation: wee, leh-say mwah an new-may-roh
          meaning: Yes, leave me a number.
    ordered:
      speakerRole: staff
      target: C’est vous qui avez commandé un taxi ?
      pronunciation: seh voo kee ah-vay koh-mahn-day an tahk-see
      english: Did you order a taxi?
      responses:
        - target: Oui, c’est moi.
          pronunciation: wee, seh mwah
          meaning: Yes, that’s me.
        - target: C’est à quel nom ?
          pronunciation: seh tah kehl nohn
          meaning: What name is it under?
    five:
      intent: ask_taxi_capacity
      target: On est {count}, c’est possible ?
      pronunciation: ohn neh {count}, seh poh-seebl
      english: There are {count} of us. Is that possible?
      slots: {count: group_size=5}
      responses:
        - target: Oui, il y a de la place.
          pronunciation: wee, eel yah duh lah plahs
          meaning: Yes, there’s room.
        - target: Non, ça fait trop de monde pour ma voiture.
          pronunciation: nohn, sah feh troh duh mohnd poor mah vwah-tewr
          meaning: No, that’s too many people for my car.
    child-seat:
      intent: ask_taxi_child_seat
      target: Vous avez un siège enfant ?
      pronunciation: voo zah-vay an syehzh ahn-fahn
      english: Do you have a child seat?
      responses:
        - target: J’ai un rehausseur.
          pronunciation: zhay an ruh-oh-suhr
          meaning: I have a booster.
        - target: Il faut le demander en réservant.
          pronunciation: eel foh luh duh-mahn-day ahn ray-zehr-vahn
          meaning: You have to ask when booking.
    wheelchair:
      target: Mon fauteuil roulant rentre dans le coffre ?
      pronunciation: mohn foh-tuhy roo-lahn rahntr dahn luh kofr
      english: Will my wheelchair fit in the boot?
      responses:
        - target: S’il se plie, oui.
          pronunciation: seel suh plee, wee
          meaning: If it folds, yes.
        - target: J’appelle un véhicule adapté.
          pronunciation: zhah-pehl an vay-ee-kewl ah-dahp-tay
          meaning: I’ll call an accessible vehicle.
    dog:
      target: Vous acceptez les chiens ?
      pronunciation: voo zahk-sehp-tay lay shyan
      english: Do you take dogs?
      responses:
        - target: Oui, s’ils restent à vos pieds.
          pronunciation: wee, seel rehst ah voh pyay
          meaning: Yes, if they stay at your feet.
        - target: Seulement les chiens guides.
          pronunciation: suhl-mahn lay shyan geed
          meaning: Only guide dogs.
    tout:
      target: Non merci, je prends un taxi officiel.
      pronunciation: nohn mehr-see, zhuh prahn an tahk-see oh-fee-syehl
      english: No thanks, I’m taking an official taxi.
      responses:
        - target: Comme vous voulez.
          pronunciation: kom voo voo-lay
          meaning: As you like.
        - target: Il y a beaucoup d’attente.
          pronunciation: eel yah boh-koo dah-tahnt
          meaning: There’s a long wait.
    ask-call-taxi:
      intent: ask_call_taxi
      target: Vous pouvez m’appeler un taxi ?
      pronunciation: voo poo-vay mah-play an tahk-see
      english: Could you call me a taxi?
      responses:
        - target: Il sera là dans dix minutes.
          pronunciation: eel suh-rah lah dahn dee mee-newt
          meaning: It’ll be here in ten minutes.
        - target: Ça ne répond pas, je réessaie.
          pronunciation: sah nuh ray-pohn pah, zhuh ray-eh-seh
          meaning: There’s no answer. I’ll try again.
    ask-wheelchair-taxi:
      intent: ask_wheelchair_taxi
      target: Il me faut un taxi adapté aux fauteuils roulants.
      pronunciation: eel muh foh an tahk-see ah-dahp-tay oh foh-tuhy roo-lahn
      english: I need a taxi that takes a wheelchair.
      responses:
        - target: Vous restez dans le fauteuil ?
          pronunciation: voo rehs-tay dahn luh foh-tuhy
          meaning: Will you be staying in your wheelchair?
          answers:
            - target: Oui, il me faut une rampe.
              pronunciation: wee, eel muh foh ewn rahnp
              english: Yes, I need a ramp.
            - target: Non, il se plie.
              pronunciation: nohn, eel suh plee
              english: No, it folds.
        - target: Il faut réserver la veille.
          pronunciation: eel foh ray-zehr-vay lah vehy
          meaning: You have to book the day before.
  Setting off:
    where:
      speakerRole: staff
      target: Je vous emmène où ?
      pronunciation: zhuh voo zahn-mehn oo
      english: Where can I take you?
      responses:
        - target: '{place}.'
          pronunciation: '{place}'
          meaning: '{place}.'
          slots: {place: to_place=town_centre}
        - target: À cet hôtel.
          pronunciation: ah seht oh-tehl
          meaning: To this hotel.
    address:
      intent: ride_to_address
      target: Conduisez-moi à {address}, s’il vous plaît.
      pronunciation: kohn-dwee-zay mwah ah {address}, seel voo pleh
      english: Please take me to {address}.
      slots: {address: address}
      responses:
        - target: Je vois où c’est.
          pronunciation: zhuh vwah oo seh
          meaning: I know where that is.
        - target: C’est une rue piétonne, je vous dépose à côté.
          pronunciation: seh tewn rew pyay-ton, zhuh voo day-pohz ah koh-tay
          meaning: It’s a pedestrian street. I’ll drop you nearby.
    airport:
      target: À l’aéroport, s’il vous plaît.
      pronunciation: ah lah-ay-roh-por, seel voo pleh
      english: To the airport, please.
      responses:
        - target: Quel terminal ?
          pronunciation: kehl tehr-mee-nahl
          meaning: Which terminal?
          answers:
            - target: Terminal {terminal}.
              pronunciation: tehr-mee-nahl {terminal}
              english: Terminal {terminal}.
              slots: {terminal: count=2}
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: Avec quelle compagnie ?
          pronunciation: ah-vehk kehl kohn-pah-nyee
          meaning: Which airline?
          answers:
            - target: C’est écrit sur mon billet.
              pronunciation: seh tay-kree sewr mohn bee-yeh
              english: It’s on my ticket.
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
    estimate:
      intent: ask_taxi_fare
      target: Ça va coûter combien, à peu près ?
      pronunciation: sah vah koo-tay kohn-byan, ah puh preh
      english: Roughly how much will it be?
      responses:
        - countryCodes: [FR, BE, MC]
          target: Dans les vingt-cinq euros.
          pronunciation: dahn lay vant-sank uh-roh
          meaning: Around twenty-five euros.
        - target: Ça dépend de la circulation.
          pronunciation: sah day-pahn duh lah seer-kew-lah-syohn
          meaning: It depends on the traffic.
        - countryCodes: [CH]
          target: Dans les quarante francs.
          pronunciation: dahn lay kah-rahnt frahn
          meaning: Around forty francs.
    fixed:
      target: C’est un prix fixe ?
      pronunciation: seh tan pree feeks
      english: Is it a fixed price?
      responses:
        - target: Oui, c’est un forfait.
          pronunciation: wee, seh tan for-feh
          meaning: Yes, it’s a flat fare.
        - target: Non, c’est au compteur.
          pronunciation: nohn, seh toh kohn-tuhr
          meaning: No, it’s on the meter.
    card:
      target: Je pourrai payer par carte ?
      pronunciation: zhuh poo-ray pay-yay pahr kahrt
      english: Will I be able to pay by card?
      responses:
        - target: Oui, j’ai la machine.
          pronunciation: wee, zhay lah mah-sheen
          meaning: Yes, I have a card reader.
        - target: Non, la machine est en panne aujourd’hui.
          pronunciation: nohn, lah mah-sheen eh tahn pahn oh-zhoor-dwee
          meaning: No, the card reader isn’t working today.
    luggage:
      speakerRole: staff
      target: Je mets vos valises dans le coffre ?
      pronunciation: zhuh meh voh vah-leez dahn luh kofr
      english: Shall I put your cases in the boot?
      responses:
        - target: Oui, merci beaucoup.
          pronunciation: wee, mehr-see boh-koo
          meaning: Yes, thanks very much.
        - target: Je garde ce sac avec moi.
          pronunciation: zhuh gahrd suh sahk ah-vehk mwah
          meaning: I’ll keep this bag with me.
    meter:
      intent: ask_taxi_meter
      target: Vous pouvez mettre le compteur ?
      pronunciation: voo poo-vay mehtr luh kohn-tuhr
      english: Could you put the meter on?
      responses:
        - target: Il tourne déjà.
          pronunciation: eel toorn day-zhah
          meaning: It’s already running.
        - target: Pardon, je le lance.
          pronunciation: pahr-dohn, zhuh luh lahns
          meaning: Sorry, I’ll start it.
    front:
      target: Je peux monter devant ?
      pronunciation: zhuh puh mohn-tay duh-vahn
      english: Can I sit in the front?
      responses:
        - target: Oui, j’enlève mes affaires.
          pronunciation: wee, zhahn-lehv may zah-fehr
          meaning: Yes, I’ll move my things.
        - target: Plutôt à l’arrière, s’il vous plaît.
          pronunciation: plew-toh ah lah-ryehr, seel voo pleh
          meaning: I’d rather you sat in the back.
    ride-to-place:
      intent: ride_to_place
      target: '{place}, s’il vous plaît.'
      pronunciation: '{place}, seel voo pleh'
      english: '{place}, please.'
      slots: {place: to_place}
      responses:
        - target: C’est parti.
          pronunciation: seh pahr-tee
          meaning: Off we go.
        - target: D’accord, mais il y a de la circulation.
          pronunciation: dah-kor, meh eel yah duh lah seer-kew-lah-syohn
          meaning: All right, but the traffic’s heavy.
  On the way:
    route:
      speakerRole: staff
      target: Vous avez un itinéraire préféré ?
      pronunciation: voo zah-vay an nee-tee-nay-rehr pray-fay-ray
      english: Do you have a preferred route?
      responses:
        - target: Le plus rapide.
          pronunciation: luh plew rah-peed
          meaning: The quickest.
        - target: Sans péage, si possible.
          pronunciation: sahn pay-ahzh, see poh-seebl
          meaning: No tolls, if possible.
    holiday:
      speakerRole: staff
      target: Vous êtes en vacances ?
      pronunciation: voo zeht ahn vah-kahns
      english: Are you on holiday?
      responses:
        - target: Oui, c’est ma première fois ici.
          pronunciation: wee, seh mah pruh-myehr fwah ee-see
          meaning: Yes, it’s my first time here.
        - target: Non, en déplacement.
          pronunciation: nohn, ahn day-plahs-mahn
          meaning: No, on business.
    how-long:
      answerInput: number
      target: On arrive dans combien de temps ?
      pronunciation: ohn nah-reev dahn kohn-byan duh tahn
      english: How long until we get there?
      responses:
        - target: Dans dix minutes, ça roule.
          pronunciation: dahn dee mee-newt, sah rool
          meaning: Ten minutes, the traffic’s moving.
        - target: Une demi-heure, ça bouchonne.
          pronunciation: ewn duh-mee uhr, sah boo-shon
          meaning: Half an hour, there’s a traffic jam.
    train:
      target: J’ai un train dans {minutes}.
      pronunciation: zhay an tran dahn {minutes}
      english: I have a train in {minutes}.
      slots: {minutes: minutes=30}
      responses:
        - target: On y sera.
          pronunciation: ohn nee suh-rah
          meaning: We’ll make it.
        - target: Ça va être juste.
          pronunciation: sah vah ehtr zhewst
          meaning: It’s going to be tight.
    slow:
      intent: ask_drive_slower
      target: Vous pouvez rouler moins vite ?
      pronunciation: voo poo-vay roo-lay mwan veet
      english: Could you drive more slowly?
      responses:
        - target: Oui, excusez-moi.
          pronunciation: wee, ehks-kew-zay mwah
          meaning: Yes, sorry.
        - target: Vous avez mal au cœur ?
          pronunciation: voo zah-vay mahl oh kuhr
          meaning: Are you feeling sick?
          answers:
            - target: Oui, un peu.
              pronunciation: wee, an puh
              english: Yes, a little.
            - target: Non, mais j’ai peur.
              pronunciation: nohn, meh zhay puhr
              english: No, but I’m frightened.
    window:
      target: Je peux ouvrir la fenêtre ?
      pronunciation: zhuh puh oo-vreer lah fuh-nehtr
      english: May I open the window?
      responses:
        - target: Faites, je vous en prie.
          pronunciation: feht, zhuh voo zahn pree
          meaning: Please do.
        - target: Je mets la clim, si vous voulez.
          pronunciation: zhuh meh lah kleem, see voo voo-lay
          meaning: I’ll put the air con on, if you like.
    cash-stop:
      target: On peut s’arrêter à un distributeur ?
      pronunciation: ohn puh sah-reh-tay ah an dees-tree-bew-tuhr
      english: Can we stop at a cash machine?
      responses:
        - target: Il y en a un sur la route.
          pronunciation: eel yahn nah an sewr lah root
          meaning: There’s one on the way.
        - target: Pas besoin, je prends la carte.
          pronunciation: pah buh-zwan, zhuh prahn lah kahrt
          meaning: No need, I take cards.
    two-stops:
      target: On dépose d’abord quelqu’un.
      pronunciation: ohn day-pohz dah-bor kehl-kan
      english: We’re dropping someone off first.
      responses:
        - target: À quel endroit ?
          pronunciation: ah kehl ahn-drwah
          meaning: Whereabouts?
          answers:
            - target: À {address}.
              pronunciation: ah {address}
              english: At {address}.
              slots: {address: address}
            - target: '{place}.'
              pronunciation: '{place}'
              english: '{place}.'
              slots: {place: near_place}
        - target: Ça fait un petit détour.
          pronunciation: sah feh an puh-tee day-toor
          meaning: It’s a slight detour.
    wrong-way:
      target: Ce n’est pas le bon chemin, si ?
      pronunciation: suh neh pah luh bohn shuh-man, see
      english: This isn’t the right way, is it?
      responses:
        - target: J’évite les travaux.
          pronunciation: zhay-veet lay trah-voh
          meaning: I’m avoiding the roadworks.
        - target: Remontrez-moi l’adresse.
          pronunciation: ruh-mohn-tray mwah lah-drehs
          meaning: Show me the address again.
    sick:
      intent: ask_pull_over
      target: Arrêtez-vous, je vais vomir.
      pronunciation: ah-reh-tay voo, zhuh veh voh-meer
      english: Stop, I’m going to be sick.
      responses:
        - target: Je me gare tout de suite.
          pronunciation: zhuh muh gahr toot sweet
          meaning: I’m pulling over now.
        - target: Tenez, prenez ce sac.
          pronunciation: tuh-nay, pruh-nay suh sahk
          meaning: Here, take this bag.
  Arriving and paying:
    here:
      speakerRole: staff
      target: Je vous dépose ici ?
      pronunciation: zhuh voo day-pohz ee-see
      english: Shall I drop you here?
      responses:
        - target: Oui, c’est parfait.
          pronunciation: wee, seh pahr-feh
          meaning: Yes, that’s perfect.
        - target: Un peu plus loin.
          pronunciation: an puh plew lwan
          meaning: A little further on.
    corner:
      target: Laissez-moi au coin de la rue.
      pronunciation: leh-say mwah oh kwan duh lah rew
      english: Drop me at the corner.
      responses:
        - target: Juste après le feu.
          pronunciation: zhewst ah-preh luh fuh
          meaning: Just after the lights.
        - target: Je ne peux pas m’arrêter là.
          pronunciation: zhuh nuh puh pah mah-reh-tay lah
          meaning: I can’t stop there.
    wait:
      intent: ask_taxi_wait
      target: Vous pouvez m’attendre cinq minutes ?
      pronunciation: voo poo-vay mah-tahndr sank mee-newt
      english: Could you wait five minutes for me?
      responses:
        - target: Oui, mais le compteur tourne.
          pronunciation: wee, meh luh kohn-tuhr toorn
          meaning: Yes, but the meter’s running.
        - target: Non, j’ai une autre course.
          pronunciation: nohn, zhay ewn ohtr koors
          meaning: No, I have another fare.
    fare:
      answerInput: price
      target: Ça fait combien, la course ?
      pronunciation: sah feh kohn-byan, lah koors
      english: How much is the fare?
      responses:
        - countryCodes: [FR, BE, MC]
          target: Dix-neuf euros tout rond.
          pronunciation: deez-nuhf uh-roh too rohn
          meaning: Exactly nineteen euros.
        - target: Trente, supplément compris.
          pronunciation: trahnt, sew-play-mahn kohn-pree
          meaning: Thirty, including the extra charge.
        - countryCodes: [CH]
          target: Trente-deux francs tout rond.
          pronunciation: trahnt-duh frahn too rohn
          meaning: Exactly thirty-two francs.
    more-than-meter:
      target: Pourquoi c’est plus cher qu’au compteur ?
      pronunciation: poor-kwah seh plew shehr koh kohn-tuhr
      english: Why is it more than the meter?
      responses:
        - target: Il y a les frais de réservation.
          pronunciation: eel yah lay freh duh ray-zehr-vah-syohn
          meaning: There’s the booking fee.
        - target: C’est le tarif minimum.
          pronunciation: seh luh tah-reef mee-nee-mom
          meaning: That’s the minimum fare.
    round-up:
      target: Arrondissez à vingt.
      pronunciation: ah-rohn-dee-say ah van
      english: Make it twenty.
      responses:
        - target: Merci bien.
          pronunciation: mehr-see byan
          meaning: Thanks a lot.
        - target: C’est gentil, bon séjour.
          pronunciation: seh zhahn-tee, bohn say-zhoor
          meaning: That’s kind, enjoy your stay.
    receipt:
      speakerRole: staff
      target: Il vous faut un reçu ?
      pronunciation: eel voo foh an ruh-sew
      english: Do you need a receipt?
      responses:
        - target: Oui, avec la date.
          pronunciation: wee, ah-vehk lah daht
          meaning: Yes, with the date.
        - target: Non, ça ira.
          pronunciation: nohn, sah ee-rah
          meaning: No, that’s all right.
    come-back:
      target: Vous pouvez revenir nous chercher ?
      pronunciation: voo poo-vay ruh-vuh-neer noo shehr-shay
      english: Could you come back for us?
      responses:
        - target: Appelez-moi, voici ma carte.
          pronunciation: ah-play mwah, vwah-see mah kahrt
          meaning: Call me, here’s my card.
        - target: J’enverrai un collègue.
          pronunciation: zhahn-veh-ray an koh-lehg
          meaning: I’ll send a colleague.
    ask-stop-here:
      intent: ask_stop_here
      target: Vous pouvez me déposer ici.
      pronunciation: voo poo-vay muh day-poh-zay ee-see
      english: You can drop me here.
      responses:
        - target: Je me gare.
          pronunciation: zhuh muh gahr
          meaning: I’ll pull in.
        - target: Pas ici, un peu plus loin.
          pronunciation: pah ee-see, an puh plew lwan
          meaning: Not here, a little further on.
    leave-tip:
      intent: leave_tip
      target: Gardez la monnaie.
      pronunciation: gahr-day lah moh-neh
      english: Keep the change.
      responses:
        - target: Merci beaucoup !
          pronunciation: mehr-see boh-koo
          meaning: Thank you very much!
        - target: C’est gentil, bonne journée.
          pronunciation: seh zhahn-tee, bon zhoor-nay
          meaning: That’s kind, have a good day.
    ask-wait-until-inside:
      intent: ask_wait_until_inside
      target: Attendez que je sois à l’intérieur, s’il vous plaît.
      pronunciation: ah-tahn-day kuh zhuh swah ah lan-tay-ryuhr, seel voo pleh
      english: Please wait until I’m inside.
      responses:
        - target: Bien sûr, je ne bouge pas.
          pronunciation: byan sewr, zhuh nuh boozh pah
          meaning: Of course, I’ll stay right here.
        - target: D’accord, faites-moi signe.
          pronunciation: dah-kor, feht mwah seeny
          meaning: All right, give me a wave.
  Problems:
    not-arrived:
      target: Mon taxi n’est toujours pas là.
      pronunciation: mohn tahk-see neh too-zhoor pah lah
      english: My taxi still isn’t here.
      responses:
        - target: Il arrive dans deux minutes.
          pronunciation: eel ah-reev dahn duh mee-newt
          meaning: It’ll be there in two minutes.
        - target: Il vous attend de l’autre côté.
          pronunciation: eel voo zah-tahn duh lohtr koh-tay
          meaning: It’s waiting on the other side.
    change:
      countryCodes: [FR, BE, MC]
      target: Il manque dix euros sur la monnaie.
      pronunciation: eel mahnk dee zuh-roh sewr lah moh-neh
      english: The change is ten euros short.
      responses:
        - target: Vous avez raison, pardon.
          pronunciation: voo zah-vay reh-zohn, pahr-dohn
          meaning: You’re right, sorry.
        - target: On recompte ensemble.
          pronunciation: ohn ruh-kohnt ahn-sahnbl
          meaning: Let’s count it again together.
    left-behind:
      intent: report_left_in_taxi
      target: J’ai oublié {item} dans un de vos taxis.
      pronunciation: zhay oo-blee-yay {item} dahn zan duh voh tahk-see
      english: I left {item} in one of your taxis.
      slots: {item: portable_item=bag}
      responses:
        - target: Vous avez gardé le reçu ?
          pronunciation: voo zah-vay gahr-day luh ruh-sew
          meaning: Did you keep the receipt?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, je ne l’ai plus.
              pronunciation: nohn, zhuh nuh lay plew
              english: No, I don’t have it any more.
        - target: Je contacte le chauffeur.
          pronunciation: zhuh kohn-tahkt luh shoh-fuhr
          meaning: I’ll contact the driver.
    change-francs:
      countryCodes: [CH]
      target: Il manque dix francs sur la monnaie.
      pronunciation: eel mahnk dee frahn sewr lah moh-neh
      english: The change is ten francs short.
      responses:
        - target: C’est juste, excusez-moi.
          pronunciation: seh zhewst, ehks-kew-zay mwah
          meaning: That’s right, I’m sorry.
        - target: Recomptons ensemble.
          pronunciation: ruh-kohn-tohn ahn-sahnbl
          meaning: Let’s count it again together.
    dispute-taxi-fare:
      intent: dispute_taxi_fare
      target: C’est plus que le prix convenu.
      pronunciation: seh plews kuh luh pree kohn-vuh-new
      english: That’s more than we agreed.
      responses:
        - target: Il y a un supplément pour les bagages.
          pronunciation: eel yah an sew-play-mahn poor lay bah-gahzh
          meaning: There’s an extra charge for luggage.
        - target: D’accord, on reste sur le prix convenu.
          pronunciation: dah-kor, ohn rehst sewr luh pree kohn-vuh-new
          meaning: All right, we’ll stick to the agreed price.
