note: >-
  Say “Bonjour” to the bus driver. Lines are signposted by their last stop, so know your direction. Keep your ticket until you are out on
  the street, and say “Pardon” to get through a crowd.
countryNotes:
  - countryCodes: [FR, BE, MC]
    text: >-
      Validate your ticket or card every time you board, even when you change.
  - countryCodes: [CH]
    text: >-
      Buy your ticket from the machine or the app before you board. There are no gates, but inspectors check, and many hotels give guests a
      free transport card.
sections:
  Tickets:
    buy:
      intent: ask_where_buy_ticket
      target: Où est-ce qu’on achète les tickets ?
      pronunciation: oo ehs kohn nah-sheht lay tee-keh
      english: Where do you buy tickets?
      responses:
        - target: Au distributeur, là-bas.
          pronunciation: oh dees-tree-bew-tuhr, lah bah
          meaning: At the machine over there.
        - target: Sur l’appli ou au tabac.
          pronunciation: sewr lah-plee oo oh tah-bah
          meaning: On the app or at the tobacconist’s.
    one:
      intent: buy_transit_tickets
      target: '{tickets}, s’il vous plaît.'
      pronunciation: '{tickets}, seel voo pleh'
      english: '{tickets}, please.'
      slots: {tickets: transit_tickets}
      responses:
        - target: Vous avez de la monnaie ?
          pronunciation: voo zah-vay duh lah moh-neh
          meaning: Do you have any change?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, je n’ai que ma carte.
              pronunciation: nohn, zhuh neh kuh mah kahrt
              english: No, I only have my card.
        - target: Je n’en vends pas à bord.
          pronunciation: zhuh nahn vahn pah ah bor
          meaning: I don’t sell them on board.
    day-pass:
      answerInput: price
      target: Il existe un forfait à la journée ?
      pronunciation: eel ehg-zeest an for-feh ah lah zhoor-nay
      english: Is there a day pass?
      responses:
        - target: Oui, trajets illimités.
          pronunciation: wee, trah-zheh ee-lee-mee-tay
          meaning: Yes, unlimited journeys.
        - target: Oui, mais sans l’aéroport.
          pronunciation: wee, meh sahn lah-ay-roh-por
          meaning: Yes, but it excludes the airport.
    how-long:
      speakerRole: staff
      target: Vous restez combien de jours ?
      pronunciation: voo rehs-tay kohn-byan duh zhoor
      english: How many days are you staying?
      responses:
        - target: Juste aujourd’hui.
          pronunciation: zhewst oh-zhoor-dwee
          meaning: Just today.
        - target: '{duration}.'
          pronunciation: '{duration}'
          meaning: '{duration}.'
          slots: {duration: duration=one_week}
    have-card:
      speakerRole: staff
      target: Vous avez déjà une carte de transport ?
      pronunciation: voo zah-vay day-zhah ewn kahrt duh trahn-spor
      english: Do you already have a travel card?
      responses:
        - target: Non, il m’en faut une.
          pronunciation: nohn, eel mahn foh ewn
          meaning: No, I need one.
        - target: Oui, mais elle est vide.
          pronunciation: wee, meh ehl eh veed
          meaning: Yes, but it’s empty.
    top-up:
      intent: top_up_travel_card
      target: Je voudrais recharger ma carte.
      pronunciation: zhuh voo-dreh ruh-shahr-zhay mah kahrt
      english: I’d like to top up my card.
      responses:
        - target: Combien de voyages ?
          pronunciation: kohn-byan duh vwah-yahzh
          meaning: How many journeys?
          answers:
            - target: '{count}, s’il vous plaît.'
              pronunciation: '{count}, seel voo pleh'
              english: '{count}, please.'
              slots: {count: count}
            - target: Plutôt un forfait pour la journée.
              pronunciation: plew-toh an for-feh poor lah zhoor-nay
              english: I’d rather have a day pass.
        - target: Posez-la sur le lecteur.
          pronunciation: poh-zay lah sewr luh lehk-tuhr
          meaning: Put it on the reader.
    bank-card:
      intent: ask_contactless_fare
      target: Je peux valider avec ma carte bancaire ?
      pronunciation: zhuh puh vah-lee-day ah-vehk mah kahrt bahn-kehr
      english: Can I tap in with my bank card?
      responses:
        - target: Oui, directement sur la borne.
          pronunciation: wee, dee-rehk-tuh-mahn sewr lah born
          meaning: Yes, straight on the reader.
        - target: Non, il faut un ticket.
          pronunciation: nohn, eel foh tan tee-keh
          meaning: No, you need a ticket.
    share-card:
      target: On peut voyager à deux avec la même carte ?
      pronunciation: ohn puh vwah-yah-zhay ah duh ah-vehk lah mehm kahrt
      english: Can two of us use the same card?
      responses:
        - target: Oui, validez deux fois.
          pronunciation: wee, vah-lee-day duh fwah
          meaning: Yes, tap twice.
        - target: Non, une par personne.
          pronunciation: nohn, ewn pahr pehr-son
          meaning: No, one each.
    children:
      target: Les enfants paient ?
      pronunciation: lay zahn-fahn peh
      english: Do children pay?
      responses:
        - target: Pas avant quatre ans.
          pronunciation: pah zah-vahn kahtr ahn
          meaning: Not if they’re under four.
        - target: Ils ont un tarif réduit.
          pronunciation: eel zohn tan tah-reef ray-dwee
          meaning: They get a reduced fare.
    transfer:
      target: Ce ticket est valable aussi dans le bus ?
      pronunciation: suh tee-keh eh vah-lahbl oh-see dahn luh bews
      english: Is this ticket also valid on the bus?
      responses:
        - target: Oui, pendant une heure.
          pronunciation: wee, pahn-dahn ewn uhr
          meaning: Yes, for an hour.
        - target: Non, il en faut un autre.
          pronunciation: nohn, eel ahn foh an nohtr
          meaning: No, you need another.
    map:
      target: Vous avez un plan du réseau ?
      pronunciation: voo zah-vay an plahn dew ray-zoh
      english: Do you have a network map?
      responses:
        - target: Tenez, c’est gratuit.
          pronunciation: tuh-nay, seh grah-twee
          meaning: Here, it’s free.
        - target: Il est affiché sur le quai.
          pronunciation: eel eh tah-fee-shay sewr luh keh
          meaning: It’s displayed on the platform.
    buy-day-pass:
      intent: buy_day_pass
      target: Un ticket pour la journée, s’il vous plaît.
      pronunciation: an tee-keh poor lah zhoor-nay, seel voo pleh
      english: A day pass, please.
      responses:
        - target: Pour quelles zones ?
          pronunciation: poor kehl zohnn
          meaning: For which zones?
          answers:
            - target: Juste le centre.
              pronunciation: zhewst luh sahntr
              english: Just the centre.
            - target: Avec l’aéroport.
              pronunciation: ah-vehk lah-ay-roh-por
              english: Including the airport.
        - target: Prenez-le au distributeur.
          pronunciation: pruh-nay luh oh dees-tree-bew-tuhr
          meaning: Get it from the machine.
  Finding the way:
    nearest:
      intent: ask_nearest_metro
      target: Où est le métro le plus proche ?
      pronunciation: oo eh luh may-troh luh plew prosh
      english: Where’s the nearest metro station?
      responses:
        - target: Au prochain carrefour.
          pronunciation: oh proh-shan kahr-foor
          meaning: At the next crossroads.
        - target: C’est loin, prenez le bus.
          pronunciation: seh lwan, pruh-nay luh bews
          meaning: It’s a long way, take the bus.
    line:
      answerInput: number
      target: Quelle ligne va au centre-ville ?
      pronunciation: kehl leeny vah oh sahntr veel
      english: Which line goes to the centre?
      responses:
        - target: La deux, c’est direct.
          pronunciation: lah duh, seh dee-rehkt
          meaning: Line two, it’s direct.
        - target: Toutes celles de ce côté.
          pronunciation: toot sehl duh suh koh-tay
          meaning: All the ones on this side.
    where-to:
      speakerRole: staff
      target: Vous descendez où ?
      pronunciation: voo day-sahn-day oo
      english: Where are you getting off?
      responses:
        - target: Au terminus.
          pronunciation: oh tehr-mee-news
          meaning: At the last stop.
        - target: Ici, sur le plan.
          pronunciation: ee-see, sewr luh plahn
          meaning: Here, on the map.
        - target: Je vais {place}.
          pronunciation: zhuh veh {place}
          meaning: I’m going {place}.
          slots: {place: to_place}
    direction:
      target: C’est la bonne direction pour la gare ?
      pronunciation: seh lah bon dee-rehk-syohn poor lah gahr
      english: Is this the right direction for the station?
      responses:
        - target: Oui, à trois arrêts.
          pronunciation: wee, ah trwah zah-reh
          meaning: Yes, three stops away.
        - target: Non, c’est le quai d’en face.
          pronunciation: nohn, seh luh keh dahn fahs
          meaning: No, it’s the opposite platform.
    change:
      intent: ask_where_change
      target: Je dois changer où ?
      pronunciation: zhuh dwah shahn-zhay oo
      english: Where do I change?
      responses:
        - target: À la prochaine station.
          pronunciation: ah lah proh-shehn stah-syohn
          meaning: At the next station.
        - target: Nulle part, c’est direct.
          pronunciation: newl pahr, seh dee-rehkt
          meaning: Nowhere, it’s direct.
    bus-stop:
      target: Je cherche l’arrêt de bus.
      pronunciation: zhuh shehrsh lah-reh duh bews
      english: I’m looking for the bus stop.
      responses:
        - target: Devant la pharmacie.
          pronunciation: duh-vahn lah fahr-mah-see
          meaning: Outside the pharmacy.
        - target: Il est déplacé pour travaux.
          pronunciation: eel eh day-plah-say poor trah-voh
          meaning: It’s been moved for roadworks.
    step-free:
      target: La station est accessible en fauteuil roulant ?
      pronunciation: lah stah-syohn eh tahk-seh-seebl ahn foh-tuhy roo-lahn
      english: Is the station wheelchair accessible?
      responses:
        - target: Oui, il y a un ascenseur.
          pronunciation: wee, eel yah an nah-sahn-suhr
          meaning: Yes, there’s a lift.
        - target: Non, prenez plutôt le bus.
          pronunciation: nohn, pruh-nay plew-toh luh bews
          meaning: No, take the bus instead.
    exit:
      answerInput: number
      target: Je prends quelle sortie pour cette adresse ?
      pronunciation: zhuh prahn kehl sor-tee poor seht ah-drehs
      english: Which exit do I take for this address?
      responses:
        - target: La sortie trois.
          pronunciation: lah sor-tee trwah
          meaning: Exit three.
        - target: Il n’y en a qu’une.
          pronunciation: eel nyahn nah kewn
          meaning: There’s only one.
    ask-which-bus:
      intent: ask_which_bus
      target: Quel bus faut-il prendre pour aller {place} ?
      pronunciation: kehl bews foh teel prahndr poor ah-lay {place}
      english: Which bus do I take to get {place}?
      slots: {place: to_place=town_centre}
      responses:
        - target: Le douze, de l’autre côté de la rue.
          pronunciation: luh dooz, duh lohtr koh-tay duh lah rew
          meaning: The twelve, on the other side of the road.
        - target: Aucun n’y va directement.
          pronunciation: oh-kan nee vah dee-rehk-tuh-mahn
          meaning: There isn’t a direct one.
  Times:
    next-bus:
      intent: ask_next_bus
      target: Le prochain bus passe dans combien de temps ?
      pronunciation: luh proh-shan bews pahs dahn kohn-byan duh tahn
      english: How long until the next bus?
      responses:
        - target: Dans cinq minutes.
          pronunciation: dahn sank mee-newt
          meaning: In five minutes.
        - target: Vous venez de le rater.
          pronunciation: voo vuh-nay duh luh rah-tay
          meaning: You’ve just missed it.
    sunday:
      target: Cette ligne circule le dimanche ?
      pronunciation: seht leeny seer-kewl luh dee-mahnsh
      english: Does this line run on Sundays?
      responses:
        - target: Oui, toutes les demi-heures.
          pronunciation: wee, toot lay duh-mee uhr
          meaning: Yes, every half hour.
        - target: Non, seulement en semaine.
          pronunciation: nohn, suhl-mahn ahn suh-mehn
          meaning: No, only on weekdays.
    last-metro:
      answerInput: time
      target: Le dernier métro est à quelle heure ?
      pronunciation: luh dehr-nyay may-troh eh tah kehl uhr
      english: When is the last metro?
      responses:
        - target: Vers minuit et demi.
          pronunciation: vehr mee-nwee ay duh-mee
          meaning: About half past midnight.
        - target: Dépêchez-vous, il arrive.
          pronunciation: day-peh-shay voo, eel ah-reev
          meaning: Hurry, it’s coming.
    night-bus:
      target: Il y a des bus de nuit ?
      pronunciation: eel yah day bews duh nwee
      english: Are there night buses?
      responses:
        - target: Un par heure.
          pronunciation: an pahr uhr
          meaning: One an hour.
        - target: Seulement le week-end.
          pronunciation: suhl-mahn luh wee-kehnd
          meaning: Only at weekends.
    ask-last-service:
      intent: ask_last_service
      target: Le dernier part à quelle heure ?
      pronunciation: luh dehr-nyay pahr ah kehl uhr
      english: When does the last one leave?
      responses:
        - target: À vingt-trois heures quinze.
          pronunciation: ah vant-trwah zuhr kanz
          meaning: At 11:15 pm.
        - target: Il est déjà passé.
          pronunciation: eel eh day-zhah pah-say
          meaning: It’s already gone.
  On board:
    goes-there:
      target: Vous passez par l’hôtel de ville ?
      pronunciation: voo pah-say pahr loh-tehl duh veel
      english: Do you go past the town hall?
      responses:
        - target: Oui, montez.
          pronunciation: wee, mohn-tay
          meaning: Yes, hop on.
        - target: Non, c’est le bus derrière.
          pronunciation: nohn, seh luh bews deh-ryehr
          meaning: No, you want the bus behind.
    tell-me:
      intent: ask_tell_stop
      target: Vous pourrez me dire où descendre ?
      pronunciation: voo poo-ray muh deer oo day-sahndr
      english: Could you tell me where to get off?
      responses:
        - target: Oui, restez près de moi.
          pronunciation: wee, rehs-tay preh duh mwah
          meaning: Yes, stay near me.
        - target: Les arrêts s’affichent à l’écran.
          pronunciation: lay zah-reh sah-feesh ah lay-krahn
          meaning: The stops show on the screen.
    validate:
      speakerRole: staff
      countryCodes: [FR, BE, MC]
      target: Il faut valider, s’il vous plaît.
      pronunciation: eel foh vah-lee-day, seel voo pleh
      english: You need to validate your ticket, please.
      responses:
        - target: Pardon, où ça ?
          pronunciation: pahr-dohn, oo sah
          meaning: Sorry, where?
        - target: C’est déjà fait.
          pronunciation: seh day-zhah feh
          meaning: I’ve already done it.
    pushchair:
      intent: ask_pushchair_on_bus
      target: Je peux monter avec la poussette ?
      pronunciation: zhuh puh mohn-tay ah-vehk lah poo-seht
      english: Can I get on with the pushchair?
      responses:
        - target: Oui, par la porte du milieu.
          pronunciation: wee, pahr lah port dew mee-lyuh
          meaning: Yes, by the middle door.
        - target: Il faut la plier.
          pronunciation: eel foh lah plee-yay
          meaning: You’ll have to fold it.
    ramp:
      intent: ask_bus_ramp
      target: Vous pouvez sortir la rampe ?
      pronunciation: voo poo-vay sor-teer lah rahnp
      english: Could you put the ramp out?
      responses:
        - target: Oui, reculez un peu.
          pronunciation: wee, ruh-kew-lay an puh
          meaning: Yes, move back a little.
        - target: Elle est en panne, désolé.
          pronunciation: ehl eh tahn pahnn, day-zoh-lay
          meaning: It’s broken, sorry.
    offer-seat:
      target: Vous voulez vous asseoir ?
      pronunciation: voo voo-lay voo zah-swahr
      english: Would you like to sit down?
      responses:
        - target: Merci, c’est très aimable.
          pronunciation: mehr-see, seh treh zeh-mahbl
          meaning: Thank you, that’s very kind.
        - target: Non, je descends bientôt.
          pronunciation: nohn, zhuh day-sahn byan-toh
          meaning: No, I’m getting off soon.
    getting-off:
      intent: announce_getting_off
      target: Pardon, je descends ici.
      pronunciation: pahr-dohn, zhuh day-sahn ee-see
      english: Excuse me, this is my stop.
      responses:
        - target: Allez-y, passez.
          pronunciation: ah-lay zee, pah-say
          meaning: Go ahead.
        - target: Moi aussi, je descends.
          pronunciation: mwah oh-see, zhuh day-sahn
          meaning: I’m getting off too.
    door:
      target: La porte, s’il vous plaît !
      pronunciation: lah port, seel voo pleh
      english: Open the door, please!
      responses:
        - target: Appuyez sur le bouton.
          pronunciation: ah-pwee-yay sewr luh boo-tohn
          meaning: Press the button.
        - target: Ce n’est pas encore l’arrêt.
          pronunciation: suh neh pah zahn-kor lah-reh
          meaning: We’re not at the stop yet.
    inspection:
      speakerRole: staff
      target: Votre titre de transport, s’il vous plaît.
      pronunciation: votr teetr duh trahn-spor, seel voo pleh
      english: Your ticket, please.
      responses:
        - target: Le voilà.
          pronunciation: luh vwah-lah
          meaning: Here it is.
        - target: Je ne le retrouve pas.
          pronunciation: zhuh nuh luh ruh-troov pah
          meaning: I can’t find it.
    terminus:
      speakerRole: staff
      target: Terminus, tout le monde descend.
      pronunciation: tehr-mee-news, too luh mohnd day-sahn
      english: Last stop, everybody off.
      responses:
        - target: Comment je fais pour continuer ?
          pronunciation: koh-mahn zhuh feh poor kohn-tee-new-ay
          meaning: How do I carry on from here?
        - target: Merci, bonne journée.
          pronunciation: mehr-see, bon zhoor-nay
          meaning: Thanks, have a good day.
    confirm-bus:
      intent: confirm_bus
      target: Ce bus va bien {place} ?
      pronunciation: suh bews vah byan {place}
      english: Does this bus go {place}?
      slots: {place: to_place}
      responses:
        - target: Oui, montez.
          pronunciation: wee, mohn-tay
          meaning: Yes, hop on.
        - target: Non, prenez-le dans l’autre sens.
          pronunciation: nohn, pruh-nay luh dahn lohtr sahns
          meaning: No, take the one going the other way.
    ask-priority-seat:
      intent: ask_priority_seat
      target: Je peux m’asseoir ? J’ai du mal à rester debout.
      pronunciation: zhuh puh mah-swahr, zhay dew mahl ah rehs-tay duh-boo
      english: May I sit down? I find it hard to stand.
      responses:
        - target: Bien sûr, prenez ma place.
          pronunciation: byan sewr, pruh-nay mah plahs
          meaning: Of course, take my seat.
        - target: Désolé, moi aussi j’ai du mal à rester debout.
          pronunciation: day-zoh-lay, mwah oh-see zhay dew mahl ah rehs-tay duh-boo
          meaning: Sorry, I find it hard to stand too.
  Problems:
    ticket-fails:
      target: Mon ticket ne marche pas.
      pronunciation: mohn tee-keh nuh mahrsh pah
      english: My ticket isn’t working.
      responses:
        - target: Faites voir, je vous ouvre.
          pronunciation: feht vwahr, zhuh voo zoovr
          meaning: Let me see, I’ll let you through.
        - target: Il a déjà servi.
          pronunciation: eel ah day-zhah sehr-vee
          meaning: It’s already been used.
    wide-gate:
      target: Vous pouvez ouvrir le portillon ? J’ai une valise.
      pronunciation: voo poo-vay oo-vreer luh por-tee-yohn, zhay ewn vah-leez
      english: Could you open the gate? I have a suitcase.
      responses:
        - target: Validez d’abord.
          pronunciation: vah-lee-day dah-bor
          meaning: Tap in first.
        - target: Prenez le passage large.
          pronunciation: pruh-nay luh pah-sahzh lahrzh
          meaning: Use the wide gate.
    swallowed:
      intent: report_ticket_machine
      target: La machine a gardé mon argent sans donner de ticket.
      pronunciation: lah mah-sheen ah gahr-day mohn nahr-zhahn sahn doh-nay duh tee-keh
      english: The machine took my money but didn’t give me a ticket.
      responses:
        - target: Laquelle ? Je viens voir.
          pronunciation: lah-kehl, zhuh vyan vwahr
          meaning: Which one? I’ll come and look.
        - target: Remplissez ce formulaire de réclamation.
          pronunciation: rahn-plee-say suh for-mew-lehr duh ray-klah-mah-syohn
          meaning: Fill in this claim form.
    missed-stop:
      intent: report_missed_stop
      target: J’ai raté mon arrêt.
      pronunciation: zhay rah-tay mohn nah-reh
      english: I’ve missed my stop.
      responses:
        - target: Repartez dans l’autre sens.
          pronunciation: ruh-pahr-tay dahn lohtr sahns
          meaning: Go back the other way.
        - target: C’est à cinq minutes à pied.
          pronunciation: seh tah sank mee-newt ah pyay
          meaning: It’s a five-minute walk.
    suspended:
      target: La ligne est coupée, il y a un autre moyen ?
      pronunciation: lah leeny eh koo-pay, eel yah an nohtr mwah-yan
      english: The line is suspended. Is there another way?
      responses:
        - target: Il y a un bus de remplacement.
          pronunciation: eel yah an bews duh rahn-plahs-mahn
          meaning: There’s a replacement bus.
        - target: Ça reprend dans vingt minutes.
          pronunciation: sah ruh-prahn dahn van mee-newt
          meaning: It’ll be running again in twenty minutes.
    did-not-know:
      countryCodes: [FR, BE, MC]
      target: Je ne savais pas qu’il fallait valider.
      pronunciation: zhuh nuh sah-veh pah keel fah-leh vah-lee-day
      english: I didn’t know I had to validate it.
      responses:
        - target: Ça ira pour cette fois.
          pronunciation: sah ee-rah poor seht fwah
          meaning: I’ll let it go this time.
        - target: Désolé, il y a une amende.
          pronunciation: day-zoh-lay, eel yah ewn ah-mahnd
          meaning: Sorry, there’s a fine.
    fine:
      target: Je peux payer l’amende tout de suite ?
      pronunciation: zhuh puh pay-yay lah-mahnd toot sweet
      english: Can I pay the fine now?
      responses:
        - target: Oui, c’est moins cher sur place.
          pronunciation: wee, seh mwan shehr sewr plahs
          meaning: Yes, it’s cheaper on the spot.
        - target: Oui, je vous fais un reçu.
          pronunciation: wee, zhuh voo feh an ruh-sew
          meaning: Yes, I’ll give you a receipt.
    lost:
      target: J’ai oublié {item} dans le bus.
      pronunciation: zhay oo-blee-yay {item} dahn luh bews
      english: I left {item} on the bus.
      slots: {item: portable_item}
      responses:
        - target: Sur quelle ligne ?
          pronunciation: sewr kehl leeny
          meaning: On which line?
          answers:
            - target: Je vous écris le numéro.
              pronunciation: zhuh voo zay-kree luh new-may-roh
              english: I’ll write the number down for you.
            - target: Je ne sais plus.
              pronunciation: zhuh nuh seh plew
              english: I can’t remember.
        - target: J’appelle le dépôt.
          pronunciation: zhah-pehl luh day-poh
          meaning: I’ll ring the depot.
    ask-lost-property:
      intent: ask_lost_property
      target: Où est le bureau des objets trouvés ?
      pronunciation: oo eh luh bew-roh day zob-zheh troo-vay
      english: Where’s the lost property office?
      responses:
        - target: Je vous note l’adresse.
          pronunciation: zhuh voo not lah-drehs
          meaning: I’ll write down the address.
        - target: Faites d’abord une déclaration en ligne.
          pronunciation: feht dah-bor ewn day-klah-rah-syohn ahn leeny
          meaning: Report it online first.
    report-ticket-gate-fault:
      intent: report_ticket_gate_fault
      target: Mon ticket n’ouvre pas le portillon.
      pronunciation: mohn tee-keh noovr pah luh por-tee-yohn
      english: My ticket won’t open the gate.
      responses:
        - target: Attendez, je vous ouvre.
          pronunciation: ah-tahn-day, zhuh voo zoovr
          meaning: Wait, I’ll let you through.
        - target: Il n’est plus valable.
          pronunciation: eel neh plew vah-lahbl
          meaning: It’s no longer valid.
    ask-where-pay-fine:
      intent: ask_where_pay_fine
      target: Où et comment je paie l’amende ?
      pronunciation: oo ay koh-mahn zhuh peh lah-mahnd
      english: Where and how do I pay the fine?
      responses:
        - target: Tout de suite, par carte.
          pronunciation: toot sweet, pahr kahrt
          meaning: Right now, by card.
        - target: En ligne, avec ce numéro.
          pronunciation: ahn leeny, ah-vehk suh new-may-roh
          meaning: Online, with this number.
