note: >-
  Open with “Bonjour” at every desk, including security and passport control. Many staff speak some English, but signs and announcements
  come in French first. “Enregistrement” is check-in, “embarquement” is boarding, and “la soute” is the hold.
sections:
  Checking in:
    desk:
      intent: ask_check_in_desk
      target: Où est l’enregistrement pour ce vol ?
      pronunciation: oo eh lahn-ruh-zhees-truh-mahn poor suh vol
      english: Where is check-in for this flight?
      responses:
        - target: Zone quatre, à droite.
          pronunciation: zohnn kahtr, ah drwaht
          meaning: Zone four, on the right.
        - target: Ce n’est pas dans ce terminal.
          pronunciation: suh neh pah dahn suh tehr-mee-nahl
          meaning: It’s not in this terminal.
    terminal:
      target: Comment je rejoins l’autre terminal ?
      pronunciation: koh-mahn zhuh ruh-zhwan lohtr tehr-mee-nahl
      english: How do I get to the other terminal?
      responses:
        - target: Avec la navette gratuite.
          pronunciation: ah-vehk lah nah-veht grah-tweet
          meaning: On the free shuttle.
        - target: À pied, c’est fléché.
          pronunciation: ah pyay, seh flay-shay
          meaning: On foot, it’s signposted.
    destination:
      speakerRole: staff
      target: Quelle est votre destination ?
      pronunciation: kehl eh votr dehs-tee-nah-syohn
      english: Where are you flying to?
      responses:
        - target: '{destination}.'
          pronunciation: '{destination}'
          meaning: '{destination}.'
          slots: {destination: flight_destination}
        - target: Édimbourg, avec une escale.
          pronunciation: ay-dan-boor, ah-vehk ewn ehs-kahl
          meaning: Edinburgh, with one stop.
    together:
      intent: ask_seats_together
      target: On peut avoir des sièges côte à côte ?
      pronunciation: ohn puh ah-vwahr day syehzh koht ah koht
      english: Can we have seats together?
      responses:
        - target: Oui, au rang vingt.
          pronunciation: wee, oh rahn van
          meaning: Yes, in row twenty.
        - target: Le vol est plein, voyez à bord.
          pronunciation: luh vol eh plan, vwah-yay ah bor
          meaning: The flight’s full, ask on board.
    boarding-pass:
      target: Vous pouvez imprimer ma carte d’embarquement ?
      pronunciation: voo poo-vay an-pree-may mah kahrt dahn-bahr-kuh-mahn
      english: Could you print my boarding pass?
      responses:
        - target: Oui, je peux voir votre passeport ?
          pronunciation: wee, zhuh puh vwahr votr pahs-por
          meaning: Yes, may I see your passport?
          answers:
            - target: Le voici.
              pronunciation: luh vwah-see
              english: Here it is.
            - target: Un instant, je le cherche.
              pronunciation: an nan-stahn, zhuh luh shehrsh
              english: One moment, I’ll find it.
        - target: C’est payant au comptoir.
          pronunciation: seh pay-yahn oh kohn-twahr
          meaning: There’s a charge at the desk.
    pushchair:
      intent: ask_pushchair_to_gate
      target: Je peux garder la poussette jusqu’à l’avion ?
      pronunciation: zhuh puh gahr-day lah poo-seht zhews-kah lah-vyohn
      english: Can I keep the pushchair as far as the plane?
      responses:
        - target: Oui, je lui mets une étiquette.
          pronunciation: wee, zhuh lwee meh ewn ay-tee-keht
          meaning: Yes, I’ll tag it.
        - target: Non, déposez-la aux bagages hors format.
          pronunciation: nohn, day-poh-zay lah oh bah-gahzh or for-mah
          meaning: No, leave it at oversize baggage.
    wheelchair:
      intent: state_special_assistance
      target: J’ai demandé un fauteuil roulant.
      pronunciation: zhay duh-mahn-day an foh-tuhy roo-lahn
      english: I requested a wheelchair.
      responses:
        - target: On vient vous chercher.
          pronunciation: ohn vyan voo shehr-shay
          meaning: Someone’s coming for you.
        - target: Je ne le vois pas, j’appelle.
          pronunciation: zhuh nuh luh vwah pah, zhah-pehl
          meaning: I can’t see it here, I’ll ring them.
    tax-refund:
      target: Où est-ce que je fais la détaxe ?
      pronunciation: oo ehs kuh zhuh feh lah day-tahks
      english: Where do I claim my tax refund?
      responses:
        - target: Aux bornes, avant d’enregistrer.
          pronunciation: oh born, ah-vahn dahn-ruh-zhees-tray
          meaning: At the machines, before you check in.
        - target: Au guichet de la douane.
          pronunciation: oh gee-sheh duh lah dwahnn
          meaning: At the customs desk.
  Bags:
    check-in-bags:
      intent: check_in_bags
      target: J’ai {bags} à enregistrer.
      pronunciation: zhay {bags} ah ahn-ruh-zhees-tray
      english: I have {bags} to check in.
      slots: {bags: bags}
      responses:
        - target: Sur le tapis, s’il vous plaît.
          pronunciation: sewr luh tah-pee, seel voo pleh
          meaning: On the belt, please.
        - target: Ce n’est pas compris dans votre billet.
          pronunciation: suh neh pah kohn-pree dahn votr bee-yeh
          meaning: That isn’t included in your ticket.
    hold-bags:
      speakerRole: staff
      target: Vous avez des bagages en soute ?
      pronunciation: voo zah-vay day bah-gahzh ahn soot
      english: Any bags for the hold?
      responses:
        - target: Oui, une valise.
          pronunciation: wee, ewn vah-leez
          meaning: Yes, one suitcase.
        - target: Juste un bagage cabine.
          pronunciation: zhewst an bah-gahzh kah-been
          meaning: Just a cabin bag.
    batteries:
      speakerRole: staff
      target: Il y a des batteries dans votre valise ?
      pronunciation: eel yah day bah-tree dahn votr vah-leez
      english: Are there any batteries in your suitcase?
      responses:
        - target: Non, je les ai sur moi.
          pronunciation: nohn, zhuh lay zay sewr mwah
          meaning: No, I have them on me.
        - target: Oui, je les enlève.
          pronunciation: wee, zhuh lay zahn-lehv
          meaning: Yes, I’ll take them out.
    bag-drop:
      target: J’ai juste une valise à déposer.
      pronunciation: zhay zhewst ewn vah-leez ah day-poh-zay
      english: I just have a case to drop off.
      responses:
        - target: Posez-la sur le tapis.
          pronunciation: poh-zay lah sewr luh tah-pee
          meaning: Put it on the belt.
        - target: Imprimez d’abord l’étiquette.
          pronunciation: an-pree-may dah-bor lay-tee-keht
          meaning: Print the tag first.
    overweight:
      target: Ma valise est trop lourde ?
      pronunciation: mah vah-leez eh troh loord
      english: Is my suitcase too heavy?
      responses:
        - target: Il y a deux kilos de trop.
          pronunciation: eel yah duh kee-loh duh troh
          meaning: It’s two kilos over.
        - target: Non, ça passe.
          pronunciation: nohn, sah pahs
          meaning: No, it’s fine.
    cabin:
      intent: ask_cabin_bag
      target: Je peux garder ce sac en cabine ?
      pronunciation: zhuh puh gahr-day suh sahk ahn kah-been
      english: Can I keep this bag in the cabin?
      responses:
        - target: S’il rentre dans le gabarit.
          pronunciation: seel rahntr dahn luh gah-bah-ree
          meaning: If it fits in the sizer.
        - target: Non, il part en soute.
          pronunciation: nohn, eel pahr ahn soot
          meaning: No, it goes in the hold.
    through:
      target: Mes bagages suivent jusqu’à l’arrivée ?
      pronunciation: may bah-gahzh sweev zhews-kah lah-ree-vay
      english: Are my bags checked all the way through?
      responses:
        - target: Oui, vous n’avez rien à faire.
          pronunciation: wee, voo nah-vay ryan nah fehr
          meaning: Yes, you needn’t do anything.
        - target: Non, récupérez-les à l’escale.
          pronunciation: nohn, ray-kew-pay-ray lay ah lehs-kahl
          meaning: No, collect them at the stopover.
  Security and passports:
    laptop:
      target: Je dois sortir mon ordinateur ?
      pronunciation: zhuh dwah sor-teer mohn nor-dee-nah-tuhr
      english: Do I have to take my laptop out?
      responses:
        - target: Oui, dans un bac à part.
          pronunciation: wee, dahn zan bahk ah pahr
          meaning: Yes, in a separate tray.
        - target: Non, laissez tout dans le sac.
          pronunciation: nohn, leh-say too dahn luh sahk
          meaning: No, leave everything in the bag.
    belt:
      speakerRole: staff
      target: Enlevez votre veste et votre ceinture.
      pronunciation: ahnl-vay votr vehst ay votr san-tewr
      english: Take off your jacket and belt.
      responses:
        - target: Les chaussures aussi ?
          pronunciation: lay shoh-sewr oh-see
          meaning: Shoes too?
        - target: Et ma montre ?
          pronunciation: ay mah mohntr
          meaning: What about my watch?
    open-bag:
      speakerRole: staff
      target: Je peux ouvrir votre sac ?
      pronunciation: zhuh puh oo-vreer votr sahk
      english: May I open your bag?
      responses:
        - target: Oui, je vous en prie.
          pronunciation: wee, zhuh voo zahn pree
          meaning: Yes, go ahead.
        - target: Oui, attention, c’est fragile.
          pronunciation: wee, ah-tahn-syohn, seh frah-zheel
          meaning: Yes, careful, it’s fragile.
    medicine:
      intent: declare_medicines
      target: Ce sont des médicaments, j’ai l’ordonnance.
      pronunciation: suh sohn day may-dee-kah-mahn, zhay lor-doh-nahns
      english: These are medicines. I have the prescription.
      responses:
        - target: Je peux la voir ?
          pronunciation: zhuh puh lah vwahr
          meaning: May I see it?
          answers:
            - target: Oui, la voici.
              pronunciation: wee, lah vwah-see
              english: Yes, here it is.
            - target: Un instant, je la cherche.
              pronunciation: an nan-stahn, zhuh lah shehrsh
              english: One moment, I’ll find it.
        - target: On va juste les tester.
          pronunciation: ohn vah zhewst lay tehs-tay
          meaning: We’ll just test them.
    pacemaker:
      intent: declare_pacemaker
      target: Je porte un stimulateur cardiaque.
      pronunciation: zhuh port an stee-mew-lah-tuhr kahr-dyahk
      english: I have a pacemaker.
      responses:
        - target: Passez sur le côté.
          pronunciation: pah-say sewr luh koh-tay
          meaning: Come round the side.
        - target: On va faire une palpation.
          pronunciation: ohn vah fehr ewn pahl-pah-syohn
          meaning: We’ll do a pat-down.
    cheese:
      target: Ce fromage passe en cabine ?
      pronunciation: suh froh-mahzh pahs ahn kah-been
      english: Is this cheese allowed in the cabin?
      responses:
        - target: Une pâte dure, oui.
          pronunciation: ewn paht dewr, wee
          meaning: A hard cheese, yes.
        - target: Non, ça compte comme un liquide.
          pronunciation: nohn, sah kohnt kom an lee-keed
          meaning: No, it counts as a liquid.
    queue:
      target: C’est quelle file pour les passeports britanniques ?
      pronunciation: seh kehl feel poor lay pahs-por bree-tah-neek
      english: Which queue is for British passports?
      responses:
        - target: Celle de droite.
          pronunciation: sehl duh drwaht
          meaning: The one on the right.
        - target: Passez d’abord aux bornes.
          pronunciation: pah-say dah-bor oh born
          meaning: Use the kiosks first.
    purpose:
      speakerRole: staff
      target: Quel est le motif de votre séjour ?
      pronunciation: kehl eh luh moh-teef duh votr say-zhoor
      english: What’s the purpose of your visit?
      responses:
        - target: Je suis en vacances pour {duration}.
          pronunciation: zhuh swee zahn vah-kahns poor {duration}
          meaning: I’m on holiday for {duration}.
          slots: {duration: duration=one_week}
        - target: Je viens pour le travail.
          pronunciation: zhuh vyan poor luh trah-vahy
          meaning: I’m here for work.
    late:
      intent: ask_go_ahead
      target: Mon vol part bientôt, je peux passer ?
      pronunciation: mohn vol pahr byan-toh, zhuh puh pah-say
      english: My flight leaves soon. May I go ahead?
      responses:
        - target: Venez par ici.
          pronunciation: vuh-nay pahr ee-see
          meaning: Come this way.
        - target: Vous avez encore le temps.
          pronunciation: voo zah-vay ahn-kor luh tahn
          meaning: You still have time.
    state-trip-purpose:
      intent: state_trip_purpose
      target: Je suis ici en vacances pour {duration}.
      pronunciation: zhuh swee zee-see ahn vah-kahns poor {duration}
      english: I’m here on holiday for {duration}.
      slots: {duration: duration=one_week}
      responses:
        - target: Vous logez où ?
          pronunciation: voo loh-zhay oo
          meaning: Where are you staying?
          answers:
            - target: À l’hôtel, voici la réservation.
              pronunciation: ah loh-tehl, vwah-see lah ray-zehr-vah-syohn
              english: At a hotel. Here’s the booking.
            - target: Chez des amis.
              pronunciation: shay day zah-mee
              english: With friends.
        - target: Vous avez un billet de retour ?
          pronunciation: voo zah-vay an bee-yeh duh ruh-toor
          meaning: Do you have a return ticket?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas encore.
              pronunciation: nohn, pah ahn-kor
              english: No, not yet.
    state-business-trip:
      intent: state_business_trip
      target: Je suis en voyage d’affaires.
      pronunciation: zhuh swee zahn vwah-yahzh dah-fehr
      english: I’m here on business.
      responses:
        - target: Pour combien de temps ?
          pronunciation: poor kohn-byan duh tahn
          meaning: For how long?
          answers:
            - target: Pour {duration}.
              pronunciation: poor {duration}
              english: For {duration}.
              slots: {duration: duration}
            - target: Juste pour aujourd’hui.
              pronunciation: zhewst poor oh-zhoor-dwee
              english: Just for today.
        - target: Très bien, bon séjour.
          pronunciation: treh byan, bohn say-zhoor
          meaning: That’s fine, enjoy your stay.
    ask-border-biometrics:
      intent: ask_border_biometrics
      target: Il vous faut mes empreintes et une photo ?
      pronunciation: eel voo foh may zahn-prant ay ewn foh-toh
      english: Do you need my fingerprints and a photograph?
      responses:
        - target: Oui, posez quatre doigts ici et regardez la caméra.
          pronunciation: wee, poh-zay kahtr dwah ee-see ay ruh-gahr-day lah kah-may-rah
          meaning: Yes, put four fingers here and look at the camera.
        - target: Non, vous êtes déjà dans le système.
          pronunciation: nohn, voo zeht day-zhah dahn luh sees-tehm
          meaning: No, you’re already in the system.
  At the gate:
    gate:
      target: La porte d’embarquement est loin ?
      pronunciation: lah port dahn-bahr-kuh-mahn eh lwan
      english: Is the gate far?
      responses:
        - target: Comptez dix minutes.
          pronunciation: kohn-tay dee mee-newt
          meaning: Allow ten minutes.
        - target: Juste après les boutiques.
          pronunciation: zhewst ah-preh lay boo-teek
          meaning: Just past the shops.
    boarding:
      target: L’embarquement a commencé ?
      pronunciation: lahn-bahr-kuh-mahn ah koh-mahn-say
      english: Has boarding started?
      responses:
        - target: Oui, c’est le dernier appel.
          pronunciation: wee, seh luh dehr-nyay rah-pehl
          meaning: Yes, it’s the final call.
        - target: Pas encore, restez assis.
          pronunciation: pah zahn-kor, rehs-tay ah-see
          meaning: Not yet, stay seated.
    water:
      target: Où est-ce que je peux remplir ma gourde ?
      pronunciation: oo ehs kuh zhuh puh rahn-pleer mah goord
      english: Where can I fill my water bottle?
      responses:
        - target: Il y a une fontaine près des toilettes.
          pronunciation: eel yah ewn fohn-tehn preh day twah-leht
          meaning: There’s a fountain by the toilets.
        - target: Demandez au café.
          pronunciation: duh-mahn-day oh kah-fay
          meaning: Ask at the café.
    on-time:
      intent: ask_flight_delayed
      target: Le vol est à l’heure ?
      pronunciation: luh vol eh tah luhr
      english: Is the flight on time?
      responses:
        - target: Pour l’instant, oui.
          pronunciation: poor lan-stahn, wee
          meaning: So far, yes.
        - target: Il est retardé d’une heure.
          pronunciation: eel eh ruh-tahr-day dewn uhr
          meaning: It’s delayed by an hour.
    ask-gate:
      intent: ask_gate
      target: Mon vol part de quelle porte ?
      pronunciation: mohn vol pahr duh kehl port
      english: Which gate does my flight leave from?
      responses:
        - target: Porte vingt-deux.
          pronunciation: port vant-duh
          meaning: Gate twenty-two.
        - target: Ce n’est pas encore affiché.
          pronunciation: suh neh pah zahn-kor ah-fee-shay
          meaning: It’s not on the board yet.
  Arriving:
    carousel:
      intent: ask_baggage_belt
      target: Les bagages arrivent sur quel tapis ?
      pronunciation: lay bah-gahzh ah-reev sewr kehl tah-pee
      english: Which belt will the bags be on?
      responses:
        - target: Sur le six.
          pronunciation: sewr luh sees
          meaning: On number six.
        - target: Vous arrivez d’où ?
          pronunciation: voo zah-ree-vay doo
          meaning: Where have you come from?
          answers:
            - target: J’étais sur ce vol, regardez.
              pronunciation: zhay-teh sewr suh vol, ruh-gahr-day
              english: I was on this flight. Have a look.
            - target: J’arrive {country}.
              pronunciation: zhah-reev {country}
              english: I’ve come {country}.
              slots: {country: from_country}
    trolley:
      target: Où sont les chariots ?
      pronunciation: oo sohn lay shah-ryoh
      english: Where are the trolleys?
      responses:
        - target: Contre le mur, là-bas.
          pronunciation: kohntr luh mewr, lah bah
          meaning: Against the wall over there.
        - target: Il en reste dehors.
          pronunciation: eel ahn rehst duh-or
          meaning: There are some left outside.
    declare:
      target: J’ai quelque chose à déclarer.
      pronunciation: zhay kehl-kuh shohz ah day-klah-ray
      english: I have something to declare.
      responses:
        - target: De quoi s’agit-il ?
          pronunciation: duh kwah sah-zhee teel
          meaning: What is it?
          answers:
            - target: De l’alcool et du tabac.
              pronunciation: duh lahl-kol ay dew tah-bah
              english: Alcohol and tobacco.
            - target: De la nourriture.
              pronunciation: duh lah noo-ree-tewr
              english: Food.
            - target: De l’argent liquide.
              pronunciation: duh lahr-zhahn lee-keed
              english: Cash.
        - target: Vous avez la facture ?
          pronunciation: voo zah-vay lah fahk-tewr
          meaning: Do you have the receipt?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas sur moi.
              pronunciation: nohn, pah sewr mwah
              english: No, not on me.
    town:
      intent: ask_way_into_town
      target: Quel est le moyen le plus simple pour aller en ville ?
      pronunciation: kehl eh luh mwah-yan luh plew sanpl poor ah-lay ahn veel
      english: What’s the easiest way into town?
      responses:
        - target: Le train, à l’étage en dessous.
          pronunciation: luh tran, ah lay-tahzh ahn duh-soo
          meaning: The train, one floor down.
        - target: À cette heure-ci, le taxi.
          pronunciation: ah seht uhr see, luh tahk-see
          meaning: At this hour, a taxi.
    car-hire:
      target: Je cherche les loueurs de voitures.
      pronunciation: zhuh shehrsh lay loo-uhr duh vwah-tewr
      english: I’m looking for car hire.
      responses:
        - target: En face des arrivées.
          pronunciation: ahn fahs day zah-ree-vay
          meaning: Opposite arrivals.
        - target: Il faut prendre la navette.
          pronunciation: eel foh prahndr lah nah-veht
          meaning: You need to take the shuttle.
    cash:
      target: Il y a un distributeur de billets ?
      pronunciation: eel yah an dees-tree-bew-tuhr duh bee-yeh
      english: Is there a cash machine?
      responses:
        - target: À côté du bureau de change.
          pronunciation: ah koh-tay dew bew-roh duh shahnzh
          meaning: Next to the bureau de change.
        - target: Après la douane.
          pronunciation: ah-preh lah dwahnn
          meaning: After customs.
    declare-nothing:
      intent: declare_nothing
      target: Je n’ai rien à déclarer.
      pronunciation: zhuh nay ryan nah day-klah-ray
      english: I have nothing to declare.
      responses:
        - target: Allez-y, passez.
          pronunciation: ah-lay zee, pah-say
          meaning: Go on through.
        - target: Ouvrez votre valise, s’il vous plaît.
          pronunciation: oo-vray votr vah-leez, seel voo pleh
          meaning: Open your suitcase, please.
    report-missing-pushchair:
      intent: report_missing_pushchair
      target: Notre poussette n’est pas arrivée.
      pronunciation: notr poo-seht neh pah ah-ree-vay
      english: Our pushchair hasn’t arrived.
      responses:
        - target: Allez voir aux bagages hors format.
          pronunciation: ah-lay vwahr oh bah-gahzh or for-mah
          meaning: Try the oversized baggage area.
        - target: Vous avez le reçu du bagage ?
          pronunciation: voo zah-vay luh ruh-sew dew bah-gahzh
          meaning: Do you have the baggage receipt?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, on l’a laissée à la porte de l’avion.
              pronunciation: nohn, ohn lah leh-say ah lah port duh lah-vyohn
              english: No, we left it at the door of the plane.
  Problems:
    cancelled:
      intent: report_flight_cancelled
      target: Mon vol est annulé, quand part le prochain ?
      pronunciation: mohn vol eh tah-new-lay, kahn pahr luh proh-shan
      english: My flight is cancelled. When is the next one?
      responses:
        - target: Ce soir, je vous mets dessus.
          pronunciation: suh swahr, zhuh voo meh duh-sew
          meaning: Tonight. I’ll put you on it.
        - target: Rien avant demain.
          pronunciation: ryan ah-vahn duh-man
          meaning: Nothing until tomorrow.
    hotel:
      target: La compagnie prend l’hôtel en charge ?
      pronunciation: lah kohn-pah-nyee prahn loh-tehl ahn shahrzh
      english: Will the airline pay for a hotel?
      responses:
        - target: Oui, voici votre bon.
          pronunciation: wee, vwah-see votr bohn
          meaning: Yes, here’s your voucher.
        - target: Réservez et gardez la facture.
          pronunciation: ray-zehr-vay ay gahr-day lah fahk-tewr
          meaning: Book one and keep the receipt.
    connection:
      target: J’ai manqué mon vol de correspondance.
      pronunciation: zhay mahn-kay mohn vol duh koh-rehs-pohn-dahns
      english: I’ve missed my connecting flight.
      responses:
        - target: On vous a mis sur le suivant.
          pronunciation: ohn voo zah mee sewr luh swee-vahn
          meaning: We’ve put you on the next one.
        - target: Allez au comptoir de la compagnie.
          pronunciation: ah-lay oh kohn-twahr duh lah kohn-pah-nyee
          meaning: Go to the airline’s desk.
    lost-case:
      intent: report_lost_luggage
      target: Ma valise n’est pas arrivée.
      pronunciation: mah vah-leez neh pah zah-ree-vay
      english: My suitcase hasn’t arrived.
      responses:
        - target: Vous avez le reçu du bagage ?
          pronunciation: voo zah-vay luh ruh-sew dew bah-gahzh
          meaning: Do you have the baggage receipt?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, je ne l’ai plus.
              pronunciation: nohn, zhuh nuh lay plew
              english: No, I don’t have it any more.
        - target: Elle est sur le prochain vol.
          pronunciation: ehl eh sewr luh proh-shan vol
          meaning: It’s on the next flight.
    deliver:
      intent: ask_luggage_delivery
      target: Vous pouvez la livrer à mon hôtel ?
      pronunciation: voo poo-vay lah lee-vray ah mohn noh-tehl
      english: Can you deliver it to my hotel?
      responses:
        - target: Oui, notez l’adresse ici.
          pronunciation: wee, noh-tay lah-drehs ee-see
          meaning: Yes, write the address here.
        - target: Oui, mais pas avant demain soir.
          pronunciation: wee, meh pah zah-vahn duh-man swahr
          meaning: Yes, but not before tomorrow evening.
    damaged:
      intent: report_damaged_luggage
      target: Ma valise a été abîmée.
      pronunciation: mah vah-leez ah ay-tay ah-bee-may
      english: My suitcase has been damaged.
      responses:
        - target: On va faire un constat.
          pronunciation: ohn vah fehr an kohn-stah
          meaning: We’ll fill in a report.
        - target: Prenez des photos.
          pronunciation: pruh-nay day foh-toh
          meaning: Take some photos.
    left-on-plane:
      target: J’ai oublié quelque chose dans l’avion.
      pronunciation: zhay oo-blee-yay kehl-kuh shohz dahn lah-vyohn
      english: I left something on the plane.
      responses:
        - target: Quel était votre numéro de siège ?
          pronunciation: kehl ay-teh votr new-may-roh duh syehzh
          meaning: What was your seat number?
          answers:
            - target: C’est sur ma carte d’embarquement.
              pronunciation: seh sewr mah kahrt dahn-bahr-kuh-mahn
              english: It’s on my boarding pass.
            - target: Je ne sais plus.
              pronunciation: zhuh nuh seh plew
              english: I can’t remember.
        - target: Attendez ici, j’appelle l’équipage.
          pronunciation: ah-tahn-day ee-see, zhah-pehl lay-kee-pahzh
          meaning: Wait here, I’ll call the crew.
    proof:
      target: Il me faut une attestation de retard.
      pronunciation: eel muh foh ewn ah-tehs-tah-syohn duh ruh-tahr
      english: I need written proof of the delay.
      responses:
        - target: Je vous l’imprime.
          pronunciation: zhuh voo lan-preem
          meaning: I’ll print it for you.
        - target: Demandez-la sur notre site.
          pronunciation: duh-mahn-day lah sewr notr seet
          meaning: Request it on our website.
    report-missed-flight:
      intent: report_missed_flight
      target: J’ai raté mon vol.
      pronunciation: zhay rah-tay mohn vol
      english: I’ve missed my flight.
      responses:
        - target: Je regarde s’il reste de la place sur le suivant.
          pronunciation: zhuh ruh-gahrd seel rehst duh lah plahs sewr luh swee-vahn
          meaning: I’ll see whether there’s room on the next one.
        - target: Il faudra racheter un billet.
          pronunciation: eel foh-drah rahsh-tay an bee-yeh
          meaning: You’ll have to buy a new ticket.
    ask-delay-vouchers:
      intent: ask_delay_vouchers
      target: Vous prenez en charge les repas et l’hôtel ?
      pronunciation: voo pruh-nay ahn shahrzh lay ruh-pah ay loh-tehl
      english: Will you provide meals and a hotel?
      responses:
        - target: Oui, voici vos bons.
          pronunciation: wee, vwah-see voh bohn
          meaning: Yes, here are your vouchers.
        - target: Avancez les frais et gardez les factures.
          pronunciation: ah-vahn-say lay freh ay gahr-day lay fahk-tewr
          meaning: Pay for now and keep the receipts.
    report-wheelchair-damage:
      intent: report_wheelchair_damage
      target: Mon fauteuil roulant a été endommagé.
      pronunciation: mohn foh-tuhy roo-lahn ah ay-tay ahn-doh-mah-zhay
      english: My wheelchair has been damaged.
      responses:
        - target: On va remplir une déclaration.
          pronunciation: ohn vah rahn-pleer ewn day-klah-rah-syohn
          meaning: We’ll fill in a report.
        - target: Il vous faut un fauteuil de prêt ?
          pronunciation: eel voo foh an foh-tuhy duh preh
          meaning: Do you need to borrow a wheelchair?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
    ask-rebooking:
      intent: ask_rebooking
      target: Vous pouvez me mettre sur le prochain vol ?
      pronunciation: voo poo-vay muh mehtr sewr luh proh-shan vol
      english: Can you put me on the next flight?
      responses:
        - target: Oui, il reste des places.
          pronunciation: wee, eel rehst day plahs
          meaning: Yes, there are seats left.
        - target: Il est complet, je vous mets sur liste d’attente.
          pronunciation: eel eh kohn-pleh, zhuh voo meh sewr leest dah-tahnt
          meaning: It’s full. I’ll put you on the waiting list.
