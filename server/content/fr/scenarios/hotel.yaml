note: >-
  Greet the receptionist each time you pass the desk. Breakfast and the nightly tourist tax are often charged on
  top of the room. “Le rez-de-chaussée” is the ground floor, and old buildings may have a tiny lift or none.
sections:
  Checking in:
    reservation:
      target: Bonjour, j’ai une réservation.
      pronunciation: bohn-zhoor, zhay ewn ray-zehr-vah-syohn
      english: Hello, I have a booking.
      responses:
        - target: À quel nom ?
          pronunciation: ah kehl nohn
          meaning: Under what name?
        - target: Vous avez le numéro de dossier ?
          pronunciation: voo zah-vay luh new-may-roh duh doh-syay
          meaning: Do you have the booking reference?
    vacancy:
      target: Vous avez une chambre pour ce soir ?
      pronunciation: voo zah-vay ewn shahnbr poor suh swahr
      english: Do you have a room for tonight?
      responses:
        - target: Oui, simple ou double ?
          pronunciation: wee, sanpl oo doobl
          meaning: Yes, single or double?
        - target: L’hôtel est complet.
          pronunciation: loh-tehl eh kohn-pleh
          meaning: The hotel is full.
    nights:
      speakerRole: staff
      target: C’est pour combien de nuits ?
      pronunciation: seh poor kohn-byan duh nwee
      english: For how many nights?
      responses:
        - target: Une seule nuit.
          pronunciation: ewn suhl nwee
          meaning: Just one night.
        - target: Trois nuits.
          pronunciation: trwah nwee
          meaning: Three nights.
    price:
      target: C’est combien la nuit ?
      pronunciation: seh kohn-byan lah nwee
      english: How much is it per night?
      responses:
        - target: Cent dix euros, plus la taxe.
          pronunciation: sahn dee zuh-roh, plews lah tahks
          meaning: A hundred and ten euros, plus tax.
        - target: Ça dépend de la chambre.
          pronunciation: sah day-pahn duh lah shahnbr
          meaning: It depends on the room.
    passport:
      speakerRole: staff
      target: Votre passeport et une carte bancaire, s’il vous plaît.
      pronunciation: votr pahs-por ay ewn kahrt bahn-kehr, seel voo pleh
      english: Your passport and a bank card, please.
      responses:
        - target: Les voici.
          pronunciation: lay vwah-see
          meaning: Here they are.
        - target: J’ai déjà payé en ligne.
          pronunciation: zhay day-zhah pay-yay ahn leeny
          meaning: I’ve already paid online.
    beds:
      speakerRole: staff
      target: Un grand lit ou deux lits séparés ?
      pronunciation: an grahn lee oo duh lee say-pah-ray
      english: A double bed or twin beds?
      responses:
        - target: Un grand lit, s’il vous plaît.
          pronunciation: an grahn lee, seel voo pleh
          meaning: A double, please.
        - target: Deux lits, si possible.
          pronunciation: duh lee, see poh-seebl
          meaning: Twins, if possible.
    ready:
      target: La chambre est déjà prête ?
      pronunciation: lah shahnbr eh day-zhah preht
      english: Is the room ready yet?
      responses:
        - target: Oui, voici votre clé.
          pronunciation: wee, vwah-see votr klay
          meaning: Yes, here’s your key.
        - target: Pas avant quinze heures.
          pronunciation: pah zah-vahn kanz uhr
          meaning: Not before three.
    quiet:
      target: Je préférerais une chambre calme.
      pronunciation: zhuh pray-fay-ruh-reh ewn shahnbr kahlm
      english: I’d prefer a quiet room.
      responses:
        - target: Je vous mets côté cour.
          pronunciation: zhuh voo meh koh-tay koor
          meaning: I’ll put you on the courtyard side.
        - target: Il ne reste que côté rue.
          pronunciation: eel nuh rehst kuh koh-tay rew
          meaning: There’s only the street side left.
    lift:
      target: Il y a un ascenseur ?
      pronunciation: eel yah an nah-sahn-suhr
      english: Is there a lift?
      responses:
        - target: Au bout du couloir.
          pronunciation: oh boo dew koo-lwahr
          meaning: At the end of the corridor.
        - target: Non, je vous aide à monter.
          pronunciation: nohn, zhuh voo zehd ah mohn-tay
          meaning: No, I’ll help you up.
    cot:
      target: Vous pouvez ajouter un lit bébé ?
      pronunciation: voo poo-vay ah-zhoo-tay an lee bay-bay
      english: Could you add a cot?
      responses:
        - target: On l’installe tout de suite.
          pronunciation: ohn lan-stahl toot sweet
          meaning: We’ll set it up now.
        - target: La chambre est trop petite.
          pronunciation: lah shahnbr eh troh puh-teet
          meaning: The room is too small.
    parking:
      target: Où est-ce que je peux me garer ?
      pronunciation: oo ehs kuh zhuh puh muh gah-ray
      english: Where can I park?
      responses:
        - target: Dans notre garage, c’est payant.
          pronunciation: dahn notr gah-rahzh, seh pay-yahn
          meaning: In our garage, for a fee.
        - target: Au parking public, en face.
          pronunciation: oh pahr-keeng pew-bleek, ahn fahs
          meaning: In the public car park opposite.
  Your stay:
    breakfast-included:
      target: Le petit déjeuner est compris ?
      pronunciation: luh puh-tee day-zhuh-nay eh kohn-pree
      english: Is breakfast included?
      responses:
        - target: Oui, de sept à dix heures.
          pronunciation: wee, duh seht ah dee zuhr
          meaning: Yes, from seven to ten.
        - target: Non, c’est en supplément.
          pronunciation: nohn, seh tahn sew-play-mahn
          meaning: No, it’s extra.
    breakfast-tomorrow:
      speakerRole: staff
      target: Vous prendrez le petit déjeuner demain ?
      pronunciation: voo prahn-dray luh puh-tee day-zhuh-nay duh-man
      english: Will you be having breakfast tomorrow?
      responses:
        - target: Oui, pour deux.
          pronunciation: wee, poor duh
          meaning: Yes, for two.
        - target: Non merci, on part tôt.
          pronunciation: nohn mehr-see, ohn pahr toh
          meaning: No thanks, we’re leaving early.
    room-number:
      speakerRole: staff
      target: Quel est votre numéro de chambre ?
      pronunciation: kehl eh votr new-may-roh duh shahnbr
      english: What’s your room number?
      responses:
        - target: La douze.
          pronunciation: lah dooz
          meaning: Twelve.
        - target: Il est sur ma clé.
          pronunciation: eel eh sewr mah klay
          meaning: It’s on my key.
    wifi:
      target: Quel est le mot de passe du wifi ?
      pronunciation: kehl eh luh moh duh pahs dew wee-fee
      english: What’s the wifi password?
      responses:
        - target: Je vous l’écris.
          pronunciation: zhuh voo lay-kree
          meaning: I’ll write it down.
        - target: Il n’y en a pas, l’accès est libre.
          pronunciation: eel nyahn nah pah, lahk-seh eh leebr
          meaning: There isn’t one, it’s an open network.
    night-door:
      target: Comment on rentre la nuit ?
      pronunciation: koh-mahn ohn rahntr lah nwee
      english: How do we get in at night?
      responses:
        - target: Sonnez, le veilleur ouvrira.
          pronunciation: soh-nay, luh veh-yuhr oo-vree-rah
          meaning: Ring, and the night porter will open up.
        - target: Il y a un code à la porte.
          pronunciation: eel yah an kod ah lah port
          meaning: There’s a door code.
    towels:
      target: Il nous faudrait des serviettes propres.
      pronunciation: eel noo foh-dreh day sehr-vyeht propr
      english: We need some clean towels.
      responses:
        - target: Je vous en fais monter.
          pronunciation: zhuh voo zahn feh mohn-tay
          meaning: I’ll have some sent up.
        - target: Combien en voulez-vous ?
          pronunciation: kohn-byan ahn voo-lay voo
          meaning: How many would you like?
    pillow:
      target: Je peux avoir un oreiller en plus ?
      pronunciation: zhuh puh ah-vwahr an noh-ray-yay ahn plews
      english: Can I have an extra pillow?
      responses:
        - target: Il y en a un dans le placard.
          pronunciation: eel yahn nah an dahn luh plah-kahr
          meaning: There’s one in the wardrobe.
        - target: Oui, une couverture aussi ?
          pronunciation: wee, ewn koo-vehr-tewr oh-see
          meaning: Yes, a blanket too?
    kettle:
      target: Vous pourriez me prêter une bouilloire ?
      pronunciation: voo poo-ryay muh preh-tay ewn booy-wahr
      english: Could you lend me a kettle?
      responses:
        - target: Je vous en trouve une.
          pronunciation: zhuh voo zahn troov ewn
          meaning: I’ll find you one.
        - target: Il y a de l’eau chaude au salon.
          pronunciation: eel yah duh loh shohd oh sah-lohn
          meaning: There’s hot water in the lounge.
    adaptor:
      target: Vous avez un adaptateur pour prise anglaise ?
      pronunciation: voo zah-vay an nah-dahp-tah-tuhr poor preez ahn-glehz
      english: Do you have an adaptor for a British plug?
      responses:
        - target: Oui, contre une caution.
          pronunciation: wee, kohntr ewn koh-syohn
          meaning: Yes, for a deposit.
        - target: Ils sont tous prêtés.
          pronunciation: eel sohn toos preh-tay
          meaning: They’re all on loan.
    laundry:
      target: Où est-ce que je peux laver mon linge ?
      pronunciation: oo ehs kuh zhuh puh lah-vay mohn lanzh
      english: Where can I wash my clothes?
      responses:
        - target: Il y a une laverie dans la rue.
          pronunciation: eel yah ewn lahv-ree dahn lah rew
          meaning: There’s a launderette in this street.
        - target: On s’en charge pour demain.
          pronunciation: ohn sahn shahrzh poor duh-man
          meaning: We can do it by tomorrow.
    dinner:
      target: Vous connaissez un bon restaurant dans le quartier ?
      pronunciation: voo koh-neh-say an bohn rehs-toh-rahn dahn luh kahr-tyay
      english: Do you know a good restaurant nearby?
      responses:
        - target: Le bistrot du coin. Je réserve ?
          pronunciation: luh bees-troh dew kwan, zhuh ray-zehrv
          meaning: The bistro on the corner. Shall I book?
        - target: Vous avez quel budget ?
          pronunciation: voo zah-vay kehl bewd-zheh
          meaning: What’s your budget?
    wake-up:
      target: Vous pouvez me réveiller à six heures ?
      pronunciation: voo poo-vay muh ray-vay-yay ah see zuhr
      english: Could you wake me at six?
      responses:
        - target: Entendu, on vous appellera.
          pronunciation: ahn-tahn-dew, ohn voo zah-pehl-rah
          meaning: Certainly, we’ll ring you.
        - target: La réception n’ouvre qu’à sept heures.
          pronunciation: lah ray-sehp-syohn noovr kah seht uhr
          meaning: Reception doesn’t open until seven.
    extend:
      target: Je voudrais rester une nuit de plus.
      pronunciation: zhuh voo-dreh rehs-tay ewn nwee duh plews
      english: I’d like to stay another night.
      responses:
        - target: Il faudra changer de chambre.
          pronunciation: eel foh-drah shahn-zhay duh shahnbr
          meaning: You’ll have to change rooms.
        - target: C’est bon, au même tarif.
          pronunciation: seh bohn, oh mehm tah-reef
          meaning: That’s fine, at the same rate.
  Problems:
    key:
      target: Ma carte n’ouvre plus la porte.
      pronunciation: mah kahrt noovr plew lah port
      english: My key card has stopped working.
      responses:
        - target: Je vous la réactive.
          pronunciation: zhuh voo lah ray-ahk-teev
          meaning: I’ll reactivate it.
        - target: Tenez, en voici une autre.
          pronunciation: tuh-nay, ahn vwah-see ewn ohtr
          meaning: Here’s another one.
    locked-out:
      target: J’ai laissé ma clé dans la chambre.
      pronunciation: zhay leh-say mah klay dahn lah shahnbr
      english: I’ve left my key in the room.
      responses:
        - target: Je viens vous ouvrir.
          pronunciation: zhuh vyan voo zoo-vreer
          meaning: I’ll come and let you in.
        - target: Rappelez-moi votre nom ?
          pronunciation: rah-play mwah votr nohn
          meaning: What’s your name again?
    hot-water:
      target: Il n’y a pas d’eau chaude.
      pronunciation: eel nyah pah doh shohd
      english: There’s no hot water.
      responses:
        - target: Laissez couler un peu.
          pronunciation: leh-say koo-lay an puh
          meaning: Let it run for a bit.
        - target: J’envoie quelqu’un.
          pronunciation: zhahn-vwah kehl-kan
          meaning: I’ll send someone.
    air-conditioning:
      target: La climatisation ne marche pas.
      pronunciation: lah klee-mah-tee-zah-syohn nuh mahrsh pah
      english: The air conditioning isn’t working.
      responses:
        - target: La fenêtre est bien fermée ?
          pronunciation: lah fuh-nehtr eh byan fehr-may
          meaning: Is the window properly shut?
        - target: Je vous apporte un ventilateur.
          pronunciation: zhuh voo zah-port an vahn-tee-lah-tuhr
          meaning: I’ll bring you a fan.
    cold:
      target: Il fait froid dans la chambre.
      pronunciation: eel feh frwah dahn lah shahnbr
      english: The room is cold.
      responses:
        - target: Je monte le chauffage.
          pronunciation: zhuh mohnt luh shoh-fahzh
          meaning: I’ll turn up the heating.
        - target: Le thermostat est près du lit.
          pronunciation: luh tehr-moh-stah eh preh dew lee
          meaning: The thermostat is by the bed.
    noise:
      target: C’est trop bruyant, on peut changer de chambre ?
      pronunciation: seh troh brwee-yahn, ohn puh shahn-zhay duh shahnbr
      english: It’s too noisy. Can we change rooms?
      responses:
        - target: J’en ai une au cinquième.
          pronunciation: zhahn nay ewn oh san-kyehm
          meaning: I have one on the fifth floor.
        - target: Seulement à partir de demain.
          pronunciation: suhl-mahn ah pahr-teer duh duh-man
          meaning: Only from tomorrow.
    blocked:
      target: Les toilettes sont bouchées.
      pronunciation: lay twah-leht sohn boo-shay
      english: The toilet is blocked.
      responses:
        - target: Le technicien arrive.
          pronunciation: luh tehk-nee-syan ah-reev
          meaning: Maintenance is on the way.
        - target: Utilisez celles du palier en attendant.
          pronunciation: ew-tee-lee-zay sehl dew pah-lyay ahn nah-tahn-dahn
          meaning: Use the one on the landing for now.
    not-cleaned:
      target: La chambre n’a pas été faite.
      pronunciation: lah shahnbr nah pah zay-tay feht
      english: The room hasn’t been cleaned.
      responses:
        - target: Toutes nos excuses, on s’en occupe.
          pronunciation: toot noh zehks-kewz, ohn sahn noh-kewp
          meaning: Our apologies, we’ll see to it.
        - target: Le ménage est sur demande.
          pronunciation: luh may-nahzh eh sewr duh-mahnd
          meaning: Cleaning is on request.
  Leaving:
    checkout-time:
      target: Il faut libérer la chambre à quelle heure ?
      pronunciation: eel foh lee-bay-ray lah shahnbr ah kehl uhr
      english: What time is check-out?
      responses:
        - target: Avant onze heures.
          pronunciation: ah-vahn ohnz uhr
          meaning: Before eleven.
        - target: À midi au plus tard.
          pronunciation: ah mee-dee oh plew tahr
          meaning: By noon at the latest.
    late:
      target: On peut garder la chambre un peu plus longtemps ?
      pronunciation: ohn puh gahr-day lah shahnbr an puh plew lohn-tahn
      english: Can we keep the room a bit longer?
      responses:
        - target: Jusqu’à treize heures, sans frais.
          pronunciation: zhews-kah trehz uhr, sahn freh
          meaning: Until one, free of charge.
        - target: Non, elle est relouée.
          pronunciation: nohn, ehl eh ruh-loo-ay
          meaning: No, it’s booked again.
    pay:
      target: Je voudrais régler ma note.
      pronunciation: zhuh voo-dreh ray-glay mah not
      english: I’d like to settle my bill.
      responses:
        - target: Il reste juste la taxe de séjour.
          pronunciation: eel rehst zhewst lah tahks duh say-zhoor
          meaning: There’s just the tourist tax.
        - target: Tout est déjà payé.
          pronunciation: too teh day-zhah pay-yay
          meaning: It’s all paid already.
    minibar:
      speakerRole: staff
      target: Vous avez pris quelque chose au minibar ?
      pronunciation: voo zah-vay pree kehl-kuh shohz oh mee-nee-bahr
      english: Did you have anything from the minibar?
      responses:
        - target: Non, rien du tout.
          pronunciation: nohn, ryan dew too
          meaning: No, nothing at all.
        - target: Juste une eau.
          pronunciation: zhewst ewn oh
          meaning: Just a water.
    charge:
      target: Ce montant correspond à quoi ?
      pronunciation: suh mohn-tahn koh-rehs-pohn ah kwah
      english: What is this charge for?
      responses:
        - target: C’est le parking.
          pronunciation: seh luh pahr-keeng
          meaning: That’s the parking.
        - target: C’est une erreur, je l’enlève.
          pronunciation: seh tewn eh-ruhr, zhuh lahn-lehv
          meaning: It’s a mistake, I’ll remove it.
    invoice:
      target: Vous pouvez m’envoyer la facture ?
      pronunciation: voo poo-vay mahn-vwah-yay lah fahk-tewr
      english: Could you send me the invoice?
      responses:
        - target: À quelle adresse ?
          pronunciation: ah kehl ah-drehs
          meaning: To what address?
        - target: Je vous l’imprime, plutôt.
          pronunciation: zhuh voo lan-preem, plew-toh
          meaning: I’ll print it for you instead.
    luggage:
      target: On peut vous laisser nos bagages ?
      pronunciation: ohn puh voo leh-say noh bah-gahzh
      english: Can we leave our luggage with you?
      responses:
        - target: Oui, gardez ce ticket.
          pronunciation: wee, gahr-day suh tee-keh
          meaning: Yes, keep this ticket.
        - target: Jusqu’à quelle heure ?
          pronunciation: zhews-kah kehl uhr
          meaning: Until what time?
    airport-taxi:
      target: Il me faut un taxi pour l’aéroport demain matin.
      pronunciation: eel muh foh an tahk-see poor lah-ay-roh-por duh-man mah-tan
      english: I need a taxi to the airport tomorrow morning.
      responses:
        - target: Votre vol est à quelle heure ?
          pronunciation: votr vol eh tah kehl uhr
          meaning: What time is your flight?
        - target: Je le réserve maintenant.
          pronunciation: zhuh luh ray-zehrv mant-nahn
          meaning: I’ll book it now.
