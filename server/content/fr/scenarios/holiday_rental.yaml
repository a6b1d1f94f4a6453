note: >-
  Tell your host when you will arrive, and ask for the door code beforehand. The first floor is one flight up. Sheets and final cleaning are
  not always included in a country “gîte”, and neighbours expect quiet after ten.
countryNotes:
  - countryCodes: [BE, CH]
    text: >-
      Rubbish often has to go in official bags and out on set days, so ask your host. In Swiss blocks the shared laundry may have a rota.
sections:
  Arriving:
    when-arriving:
      speakerRole: staff
      target: Vous pensez arriver vers quelle heure ?
      pronunciation: voo pahn-say ah-ree-vay vehr kehl uhr
      english: What time do you expect to arrive?
      responses:
        - target: Vers {time}.
          pronunciation: vehr {time}
          meaning: At about {time}.
          slots: {time: time=15:00}
        - target: Je vous envoie un message en route.
          pronunciation: zhuh voo zahn-vwah an meh-sahzh ahn root
          meaning: I’ll message you on the way.
    state-arrival-time:
      intent: state_arrival_time
      target: On arrivera vers {time}.
      pronunciation: ohn nah-reev-rah vehr {time}
      english: We’ll arrive at about {time}.
      slots: {time: time=15:00}
      responses:
        - target: Parfait, je vous attendrai.
          pronunciation: pahr-feh, zhuh voo zah-tahn-dray
          meaning: Perfect, I’ll be waiting for you.
        - target: Je ne serai pas là, je vous laisse la clé.
          pronunciation: zhuh nuh suh-ray pah lah, zhuh voo lehs lah klay
          meaning: I won’t be there. I’ll leave you the key.
    ask-collect-keys:
      intent: ask_collect_keys
      target: Où est-ce que je récupère les clés ?
      pronunciation: oo ehs kuh zhuh ray-kew-pehr lay klay
      english: Where do I collect the keys?
      responses:
        - target: Dans la boîte à clés, près de la porte.
          pronunciation: dahn lah bwaht ah klay, preh duh lah port
          meaning: In the key box by the door.
        - target: Chez la voisine.
          pronunciation: shay lah vwah-zeen
          meaning: From the neighbour.
    ask-door-code:
      intent: ask_door_code
      target: Quel est le code de la porte ?
      pronunciation: kehl eh luh kod duh lah port
      english: What’s the door code?
      responses:
        - target: Je vous l’envoie par message.
          pronunciation: zhuh voo lahn-vwah pahr meh-sahzh
          meaning: I’ll text it to you.
        - target: Il n’y en a pas, utilisez le badge.
          pronunciation: eel nyahn nah pah, ew-tee-lee-zay luh bahdzh
          meaning: There isn’t one. Use the fob.
    ask-rental-steps:
      intent: ask_rental_steps
      target: Il y a des marches pour arriver à l’appartement ?
      pronunciation: eel yah day mahrsh poor ah-ree-vay ah lah-pahr-tuh-mahn
      english: Are there any steps up to the flat?
      responses:
        - target: Oui, trois étages sans ascenseur.
          pronunciation: wee, trwah zay-tahzh sahn zah-sahn-suhr
          meaning: Yes, three floors with no lift.
        - target: Non, c’est de plain-pied.
          pronunciation: nohn, seh duh plan pyay
          meaning: No, it’s step-free.
    any-questions:
      speakerRole: staff
      target: Je vous fais visiter ?
      pronunciation: zhuh voo feh vee-zee-tay
      english: Shall I show you round?
      responses:
        - target: Oui, s’il vous plaît.
          pronunciation: wee, seel voo pleh
          meaning: Yes, please.
        - target: Ça ira, merci.
          pronunciation: sah ee-rah, mehr-see
          meaning: We’ll manage, thanks.
    ask-appliance-use:
      intent: ask_appliance_use
      target: Comment marche {appliance} ?
      pronunciation: koh-mahn mahrsh {appliance}
      english: How does {appliance} work?
      slots: {appliance: appliance}
      responses:
        - target: Je vais vous montrer.
          pronunciation: zhuh veh voo mohn-tray
          meaning: I’ll show you.
        - target: Tout est expliqué dans le classeur.
          pronunciation: too teh tehks-plee-kay dahn luh klah-suhr
          meaning: It’s all explained in the folder.
    sheets-included:
      target: Les draps et les serviettes sont fournis ?
      pronunciation: lay drah ay lay sehr-vyeht sohn foor-nee
      english: Are sheets and towels provided?
      responses:
        - target: Oui, ils sont dans le placard.
          pronunciation: wee, eel sohn dahn luh plah-kahr
          meaning: Yes, they’re in the cupboard.
        - target: Ils sont en supplément.
          pronunciation: eel sohn tahn sew-play-mahn
          meaning: They cost extra.
  Problems:
    report-power-cut:
      intent: report_power_cut
      target: Il n’y a plus d’électricité.
      pronunciation: eel nyah plew day-lehk-tree-see-tay
      english: There’s no electricity.
      responses:
        - target: Regardez le disjoncteur, dans l’entrée.
          pronunciation: ruh-gahr-day luh dees-zhohnk-tuhr, dahn lahn-tray
          meaning: Check the trip switch in the hall.
        - target: C’est une coupure dans tout le quartier.
          pronunciation: seh tewn koo-pewr dahn too luh kahr-tyay
          meaning: There’s a power cut across the whole area.
    report-water-leak:
      intent: report_water_leak
      target: Il y a une fuite d’eau.
      pronunciation: eel yah ewn fweet doh
      english: There’s a water leak.
      responses:
        - target: Coupez l’eau, j’appelle un plombier.
          pronunciation: koo-pay loh, zhah-pehl an plohn-byay
          meaning: Turn off the water. I’ll call a plumber.
        - target: Où ça ?
          pronunciation: oo sah
          meaning: Where?
          answers:
            - target: Dans la salle de bains.
              pronunciation: dahn lah sahl duh ban
              english: In the bathroom.
            - target: Dans la cuisine.
              pronunciation: dahn lah kwee-zeen
              english: In the kitchen.
            - target: Au plafond.
              pronunciation: oh plah-fohn
              english: In the ceiling.
    report-blocked-toilet:
      intent: report_blocked_toilet
      target: Les toilettes sont bouchées.
      pronunciation: lay twah-leht sohn boo-shay
      english: The toilet is blocked.
      responses:
        - target: Ne tirez plus la chasse, j’arrive.
          pronunciation: nuh tee-ray plew lah shahs, zhah-reev
          meaning: Don’t flush again. I’m coming.
        - target: Il y a une ventouse sous l’évier.
          pronunciation: eel yah ewn vahn-tooz soo lay-vyay
          meaning: There’s a plunger under the sink.
    report-gas-smell:
      intent: report_gas_smell
      target: Ça sent le gaz.
      pronunciation: sah sahn luh gahz
      english: I can smell gas.
      responses:
        - target: Sortez tout de suite, sans toucher aux interrupteurs.
          pronunciation: sor-tay toot sweet, sahn too-shay oh zan-teh-rewp-tuhr
          meaning: Get out now, without touching any switches.
        - target: Appelez les pompiers une fois dehors.
          pronunciation: ah-play lay pohn-pyay ewn fwah duh-or
          meaning: Call the fire brigade once you’re outside.
    report-locked-out:
      intent: report_locked_out
      target: Je suis dehors et les clés sont à l’intérieur.
      pronunciation: zhuh swee duh-or ay lay klay sohn tah lan-tay-ryuhr
      english: I’m locked out and the keys are inside.
      responses:
        - target: J’arrive avec un double.
          pronunciation: zhah-reev ah-vehk an doobl
          meaning: I’m coming with a spare.
        - target: Il faut appeler un serrurier.
          pronunciation: eel foh ah-play an seh-rew-ryay
          meaning: We’ll have to call a locksmith.
  Hostels and camping:
    tent-or-van:
      speakerRole: staff
      target: Tente, caravane ou camping-car ?
      pronunciation: tahnt, kah-rah-vahnn oo kahn-peeng kahr
      english: Tent, caravan or campervan?
      responses:
        - target: Une tente.
          pronunciation: ewn tahnt
          meaning: A tent.
        - target: Une caravane.
          pronunciation: ewn kah-rah-vahnn
          meaning: A caravan.
        - target: Un camping-car.
          pronunciation: an kahn-peeng kahr
          meaning: A campervan.
    ask-dorm-bed:
      intent: ask_dorm_bed
      target: Vous avez un lit en dortoir ?
      pronunciation: voo zah-vay an lee ahn dor-twahr
      english: Do you have a bed in a dorm?
      responses:
        - target: Oui, pour combien de nuits ?
          pronunciation: wee, poor kohn-byan duh nwee
          meaning: Yes, for how many nights?
          answers:
            - target: '{nights}.'
              pronunciation: '{nights}'
              english: '{nights}.'
              slots: {nights: nights}
            - target: Je ne sais pas encore.
              pronunciation: zhuh nuh seh pah ahn-kor
              english: I don’t know yet.
        - target: Il ne reste que des chambres privées.
          pronunciation: eel nuh rehst kuh day shahnbr pree-vay
          meaning: There are only private rooms left.
    ask-female-dorm:
      intent: ask_female_dorm
      target: Il y a un dortoir réservé aux femmes ?
      pronunciation: eel yah an dor-twahr ray-zehr-vay oh fahm
      english: Is there a women-only dorm?
      responses:
        - target: Oui, il reste un lit.
          pronunciation: wee, eel rehst an lee
          meaning: Yes, there’s one bed left.
        - target: Non, ils sont tous mixtes.
          pronunciation: nohn, eel sohn toos meekst
          meaning: No, they’re all mixed.
    ask-use-kitchen:
      intent: ask_use_kitchen
      target: Je peux utiliser la cuisine ?
      pronunciation: zhuh puh ew-tee-lee-zay lah kwee-zeen
      english: Can I use the kitchen?
      responses:
        - target: Oui, faites juste votre vaisselle.
          pronunciation: wee, feht zhewst votr veh-sehl
          meaning: Yes, just do your washing-up.
        - target: Seulement le micro-ondes.
          pronunciation: suhl-mahn luh mee-kroh-ohnd
          meaning: Only the microwave.
    ask-camping-pitch:
      intent: ask_camping_pitch
      target: Vous avez un emplacement pour une tente ?
      pronunciation: voo zah-vay an nahn-plahs-mahn poor ewn tahnt
      english: Do you have a pitch for a tent?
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
        - target: Le camping est complet.
          pronunciation: luh kahn-peeng eh kohn-pleh
          meaning: The campsite is full.
    ask-campervan-pitch:
      intent: ask_campervan_pitch
      target: Vous avez un emplacement pour camping-car, avec l’électricité ?
      pronunciation: voo zah-vay an nahn-plahs-mahn poor kahn-peeng kahr, ah-vehk lay-lehk-tree-see-tay
      english: Do you have a campervan pitch with electricity?
      responses:
        - target: Oui, près des sanitaires.
          pronunciation: wee, preh day sah-nee-tehr
          meaning: Yes, near the shower block.
        - target: Seulement sans électricité.
          pronunciation: suhl-mahn sahn zay-lehk-tree-see-tay
          meaning: Only without electricity.
    ask-launderette:
      intent: ask_launderette
      target: Où est-ce que je peux faire une lessive ?
      pronunciation: oo ehs kuh zhuh puh fehr ewn leh-seev
      english: Where can I wash my clothes?
      responses:
        - target: Il y a une machine à jetons.
          pronunciation: eel yah ewn mah-sheen ah zhuh-tohn
          meaning: There’s a machine that takes tokens.
        - target: À la laverie, au bout de la rue.
          pronunciation: ah lah lahv-ree, oh boo duh lah rew
          meaning: At the launderette at the end of the street.
    ask-showers:
      intent: ask_showers
      target: Où sont les douches ?
      pronunciation: oo sohn lay doosh
      english: Where are the showers?
      responses:
        - target: Derrière l’accueil.
          pronunciation: deh-ryehr lah-kuhy
          meaning: Behind reception.
        - target: Là-bas, mais il faut un jeton.
          pronunciation: lah bah, meh zeel foh an zhuh-tohn
          meaning: Over there, but you need a token.
    ask-barbecue-allowed:
      intent: ask_barbecue_allowed
      target: On peut faire un barbecue ici ?
      pronunciation: ohn puh fehr an bahr-buh-kyoo ee-see
      english: Can we have a barbecue here?
      responses:
        - target: Seulement à l’endroit prévu.
          pronunciation: suhl-mahn ah lahn-drwah pray-vew
          meaning: Only in the designated area.
        - target: Non, il y a un risque d’incendie.
          pronunciation: nohn, eel yah an reesk dan-sahn-dee
          meaning: No, there’s a risk of fire.
    ask-camper-service:
      intent: ask_camper_service
      target: Où est-ce que je peux vidanger les toilettes du camping-car et faire le plein d’eau ?
      pronunciation: oo ehs kuh zhuh puh vee-dahn-zhay lay twah-leht dew kahn-peeng kahr ay fehr luh plan doh
      english: Where can I empty the camper’s toilet and fill up with water?
      responses:
        - target: À l’aire de services, près de la sortie.
          pronunciation: ah lehr duh sehr-vees, preh duh lah sor-tee
          meaning: At the service point, near the exit.
        - target: Pas ici, au prochain village.
          pronunciation: pah ee-see, oh proh-shan vee-lahzh
          meaning: Not here, in the next village.
    ask-overnight-parking:
      intent: ask_overnight_parking
      target: On peut passer la nuit ici en camping-car ?
      pronunciation: ohn puh pah-say lah nwee ee-see ahn kahn-peeng kahr
      english: Can we stay here overnight in the camper?
      responses:
        - target: Oui, mais une seule nuit.
          pronunciation: wee, meh zewn suhl nwee
          meaning: Yes, but only for one night.
        - target: Non, c’est interdit la nuit.
          pronunciation: nohn, seh tan-tehr-dee lah nwee
          meaning: No, it isn’t allowed at night.
  Leaving:
    good-stay:
      speakerRole: staff
      target: Votre séjour s’est bien passé ?
      pronunciation: votr say-zhoor seh byan pah-say
      english: Did you enjoy your stay?
      responses:
        - target: Très bien, merci pour tout.
          pronunciation: treh byan, mehr-see poor too
          meaning: Very much, thanks for everything.
        - target: Oui, mais on a cassé un verre.
          pronunciation: wee, meh ohn nah kah-say an vehr
          meaning: Yes, but we broke a glass.
    ask-rubbish-disposal:
      intent: ask_rubbish_disposal
      target: Où est-ce qu’on met les poubelles ?
      pronunciation: oo ehs kohn meh lay poo-behl
      english: Where does the rubbish go?
      responses:
        - target: Dans les bacs, dans la cour.
          pronunciation: dahn lay bahk, dahn lah koor
          meaning: In the bins in the courtyard.
        - target: Dans les conteneurs de la rue, le verre à part.
          pronunciation: dahn lay kohn-tuh-nuhr duh lah rew, luh vehr ah pahr
          meaning: In the bins on the street. Glass goes separately.
    ask-leave-keys:
      intent: ask_leave_keys
      target: Où est-ce que je laisse les clés ?
      pronunciation: oo ehs kuh zhuh lehs lay klay
      english: Where do I leave the keys?
      responses:
        - target: Sur la table, et claquez la porte.
          pronunciation: sewr lah tahbl, ay klah-kay lah port
          meaning: On the table, and pull the door shut.
        - target: Remettez-les dans la boîte.
          pronunciation: ruh-meh-tay lay dahn lah bwaht
          meaning: Put them back in the box.
    deposit-back:
      intent: ask_deposit_return
      target: Quand est-ce que je récupère la caution ?
      pronunciation: kahn tehs kuh zhuh ray-kew-pehr lah koh-syohn
      english: When do I get the deposit back?
      responses:
        - target: Après l’état des lieux.
          pronunciation: ah-preh lay-tah day lyuh
          meaning: After the inspection.
        - target: Dans la semaine.
          pronunciation: dahn lah suh-mehn
          meaning: Within the week.
