note: >-
  Bring your licence, passport and a credit card in the main driver’s name. Cars are often manual unless you book an automatic. Photograph
  every mark before you leave. “La franchise” is the excess, and “la caution” is the deposit.
countryNotes:
  - countryCodes: [CH]
    text: >-
      Swiss motorways need a “vignette”, which cars hired in Switzerland normally have. One from the French side of Geneva airport may not.
sections:
  Collecting:
    licence-and-card:
      speakerRole: staff
      target: Votre permis et une carte de crédit, s’il vous plaît.
      pronunciation: votr pehr-mee ay ewn kahrt duh kray-dee, seel voo pleh
      english: Your licence and a credit card, please.
      responses:
        - target: Les voici.
          pronunciation: lay vwah-see
          meaning: Here they are.
        - target: Je n’ai qu’une carte de débit.
          pronunciation: zhuh nay kewn kahrt duh day-bee
          meaning: I only have a debit card.
    collect-hire-car:
      intent: collect_hire_car
      target: J’ai réservé une voiture au nom de {name}.
      pronunciation: zhay ray-zehr-vay ewn vwah-tewr oh nohn duh {name}
      english: I’ve booked a car in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Oui, elle est prête.
          pronunciation: wee, ehl eh preht
          meaning: Yes, it’s ready.
        - target: Vous avez le numéro de réservation ?
          pronunciation: voo zah-vay luh new-may-roh duh ray-zehr-vah-syohn
          meaning: Do you have the booking number?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas sur moi.
              pronunciation: nohn, pah sewr mwah
              english: No, not on me.
    hire-car:
      intent: hire_car
      target: Je voudrais louer une voiture pour {duration}.
      pronunciation: zhuh voo-dreh loo-ay ewn vwah-tewr poor {duration}
      english: I’d like to hire a car for {duration}.
      slots: {duration: duration}
      responses:
        - target: Quel genre de voiture ?
          pronunciation: kehl zhahnr duh vwah-tewr
          meaning: What kind of car?
          answers:
            - target: La moins chère.
              pronunciation: lah mwan shehr
              english: The cheapest.
            - target: Une voiture pour {people}, avec des bagages.
              pronunciation: ewn vwah-tewr poor {people}, ah-vehk day bah-gahzh
              english: A car for {people}, with luggage.
              slots: {people: people=4}
        - target: Je n’ai plus rien de disponible.
          pronunciation: zhuh nay plew ryan duh dees-poh-neebl
          meaning: I have nothing left.
    ask-automatic-car:
      intent: ask_automatic_car
      target: Vous avez une voiture automatique ?
      pronunciation: voo zah-vay ewn vwah-tewr oh-toh-mah-teek
      english: Do you have an automatic?
      responses:
        - target: Oui, avec un supplément.
          pronunciation: wee, ah-vehk an sew-play-mahn
          meaning: Yes, for an extra charge.
        - target: Il ne reste que des boîtes manuelles.
          pronunciation: eel nuh rehst kuh day bwaht mah-new-ehl
          meaning: There are only manuals left.
    ask-hire-child-seat:
      intent: ask_hire_child_seat
      target: Il me faut un siège auto pour un enfant {age}.
      pronunciation: eel muh foh an syehzh oh-toh poor an nahn-fahn {age}
      english: I need a child seat for a child {age}.
      slots: {age: child_of_age=2}
      responses:
        - target: Il pèse combien ?
          pronunciation: eel pehz kohn-byan
          meaning: How much does your child weigh?
          answers:
            - target: '{weight}.'
              pronunciation: '{weight}'
              english: '{weight}.'
              slots: {weight: body_weight=13}
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: Le voici, c’est à vous de l’installer.
          pronunciation: luh vwah-see, seh tah voo duh lan-stah-lay
          meaning: Here it is. You have to fit it yourself.
    ask-hand-controls:
      intent: ask_hand_controls
      target: Vous avez une voiture avec commandes au volant pour conducteur handicapé ?
      pronunciation: voo zah-vay ewn vwah-tewr ah-vehk koh-mahnd oh voh-lahn poor kohn-dewk-tuhr ahn-dee-kah-pay
      english: Do you have a car with hand controls for a disabled driver?
      responses:
        - target: Sur réservation seulement.
          pronunciation: sewr ray-zehr-vah-syohn suhl-mahn
          meaning: Only if you book ahead.
        - target: Je demande à une autre agence.
          pronunciation: zhuh duh-mahnd ah ewn ohtr ah-zhahns
          meaning: I’ll ask another branch.
    present-driving-licence:
      intent: present_driving_licence
      target: Voici mon permis de conduire.
      pronunciation: vwah-see mohn pehr-mee duh kohn-dweer
      english: Here’s my driving licence.
      responses:
        - target: Merci, c’est bon.
          pronunciation: mehr-see, seh bohn
          meaning: Thanks, that’s fine.
        - target: Vous avez un permis international ?
          pronunciation: voo zah-vay an pehr-mee an-tehr-nah-syoh-nahl
          meaning: Do you have an international permit?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, je n’en ai pas.
              pronunciation: nohn, zhuh nahn nay pah
              english: No, I don’t have one.
    add-second-driver:
      intent: add_second_driver
      target: Je peux ajouter un deuxième conducteur ?
      pronunciation: zhuh puh ah-zhoo-tay an duh-zyehm kohn-dewk-tuhr
      english: Can I add a second driver?
      responses:
        - target: Oui, c’est facturé à la journée.
          pronunciation: wee, seh fahk-tew-ray ah lah zhoor-nay
          meaning: Yes, it’s charged by the day.
        - target: Il doit être là avec son permis.
          pronunciation: eel dwah ehtr lah ah-vehk sohn pehr-mee
          meaning: They must be here with their licence.
  Insurance:
    full-cover:
      speakerRole: staff
      target: Vous voulez l’assurance tous risques, sans franchise ?
      pronunciation: voo voo-lay lah-sew-rahns too reesk, sahn frahn-sheez
      english: Would you like full cover, with no excess?
      responses:
        - target: C’est combien par jour ?
          pronunciation: seh kohn-byan pahr zhoor
          meaning: How much is it a day?
        - target: Non, j’ai déjà une assurance.
          pronunciation: nohn, zhay day-zhah ewn ah-sew-rahns
          meaning: No, I already have insurance.
    ask-insurance-cover:
      intent: ask_insurance_cover
      target: Qu’est-ce que l’assurance couvre ?
      pronunciation: kehs kuh lah-sew-rahns koovr
      english: What does the insurance cover?
      responses:
        - target: Les dommages et le vol, avec une franchise.
          pronunciation: lay doh-mahzh ay luh vol, ah-vehk ewn frahn-sheez
          meaning: Damage and theft, with an excess.
        - target: Tout sauf les pneus et les vitres.
          pronunciation: too sohf lay pnuh ay lay veetr
          meaning: Everything except tyres and glass.
    ask-insurance-excess:
      intent: ask_insurance_excess
      target: La franchise est de combien ?
      pronunciation: lah frahn-sheez eh duh kohn-byan
      english: How much is the excess?
      responses:
        - target: Mille deux cents, pour ce modèle.
          pronunciation: meel duh sahn, poor suh moh-dehl
          meaning: Twelve hundred, for this model.
        - target: Il n’y en a pas avec cette formule.
          pronunciation: eel nyahn nah pah ah-vehk seht for-mewl
          meaning: There’s none with this package.
    decline-extra-insurance:
      intent: decline_extra_insurance
      target: Je ne veux pas d’assurance supplémentaire.
      pronunciation: zhuh nuh vuh pah dah-sew-rahns sew-play-mahn-tehr
      english: I don’t want any extra insurance.
      responses:
        - target: Très bien, signez ici.
          pronunciation: treh byan, see-nyay ee-see
          meaning: Very well, sign here.
        - target: La caution sera plus élevée.
          pronunciation: lah koh-syohn suh-rah plew zayl-vay
          meaning: The deposit will be higher.
    ask-hire-deposit:
      intent: ask_hire_deposit
      target: La caution est de combien ?
      pronunciation: lah koh-syohn eh duh kohn-byan
      english: How much is the deposit?
      responses:
        - target: Huit cents, bloqués sur votre carte.
          pronunciation: wee sahn, bloh-kay sewr votr kahrt
          meaning: Eight hundred, held on your card.
        - target: C’est indiqué sur le contrat.
          pronunciation: seh tan-dee-kay sewr luh kohn-trah
          meaning: It’s shown on the contract.
    ask-cross-border:
      intent: ask_cross_border
      target: Je peux passer la frontière avec la voiture ?
      pronunciation: zhuh puh pah-say lah frohn-tyehr ah-vehk lah vwah-tewr
      english: Can I take the car across the border?
      responses:
        - target: Pour aller où ?
          pronunciation: poor ah-lay oo
          meaning: Where to?
          answers:
            - target: Dans le pays voisin.
              pronunciation: dahn luh pay-ee vwah-zan
              english: To the neighbouring country.
            - target: Ici, sur le plan.
              pronunciation: ee-see, sewr luh plahn
              english: Here, on the map.
        - target: Oui, avec un supplément.
          pronunciation: wee, ah-vehk an sew-play-mahn
          meaning: Yes, for an extra charge.
  The car:
    ask-fuel-type:
      intent: ask_fuel_type
      target: Elle prend quel carburant ?
      pronunciation: ehl prahn kehl kahr-bew-rahn
      english: What fuel does it take?
      responses:
        - target: De l’essence sans plomb.
          pronunciation: duh leh-sahns sahn plohn
          meaning: Unleaded petrol.
        - target: Du diesel.
          pronunciation: dew dyay-zehl
          meaning: Diesel.
        - target: C’est une électrique.
          pronunciation: seh tewn ay-lehk-treek
          meaning: It’s electric.
    ask-return-full:
      intent: ask_return_full
      target: Je dois la rendre avec le plein ?
      pronunciation: zhuh dwah lah rahndr ah-vehk luh plan
      english: Do I return it with a full tank?
      responses:
        - target: Oui, sinon on vous le facture.
          pronunciation: wee, see-nohn ohn voo luh fahk-tewr
          meaning: Yes, or we’ll charge you for it.
        - target: Au même niveau qu’au départ.
          pronunciation: oh mehm nee-voh koh day-pahr
          meaning: At the same level as when you left.
    note-existing-damage:
      intent: note_existing_damage
      target: Il y a une rayure ici. Notez-la, s’il vous plaît.
      pronunciation: eel yah ewn ray-yewr ee-see, noh-tay lah, seel voo pleh
      english: There’s a scratch here. Please note it down.
      responses:
        - target: Je l’ajoute sur la fiche.
          pronunciation: zhuh lah-zhoot sewr lah feesh
          meaning: I’ll add it to the sheet.
        - target: Elle est déjà notée.
          pronunciation: ehl eh day-zhah noh-tay
          meaning: It’s already noted.
    mileage:
      target: Le kilométrage est illimité ?
      pronunciation: luh kee-loh-may-trahzh eh tee-lee-mee-tay
      english: Is the mileage unlimited?
      responses:
        - target: Oui, roulez autant que vous voulez.
          pronunciation: wee, roo-lay oh-tahn kuh voo voo-lay
          meaning: Yes, drive as far as you like.
        - target: Non, les kilomètres en plus sont payants.
          pronunciation: nohn, lay kee-loh-mehtr ahn plews sohn pay-yahn
          meaning: No, there’s a charge for extra kilometres.
    winter-tyres:
      target: Elle a des pneus hiver ou des chaînes ?
      pronunciation: ehl ah day pnuh ee-vehr oo day shehn
      english: Does it have winter tyres or chains?
      responses:
        - target: Oui, des pneus hiver.
          pronunciation: wee, day pnuh ee-vehr
          meaning: Yes, winter tyres.
        - target: Les chaînes sont en option.
          pronunciation: lay shehn sohn tahn nop-syohn
          meaning: Chains are an optional extra.
    ask-breakdown-number:
      intent: ask_breakdown_number
      target: J’appelle qui en cas de panne ?
      pronunciation: zhah-pehl kee ahn kah duh pahnn
      english: Who do I call if it breaks down?
      responses:
        - target: L’assistance, le numéro est sur la clé.
          pronunciation: lah-sees-tahns, luh new-may-roh eh sewr lah klay
          meaning: Roadside assistance. The number is on the key.
        - target: Appelez-nous directement.
          pronunciation: ah-play noo dee-rehk-tuh-mahn
          meaning: Call us directly.
  Returning:
    any-problems:
      speakerRole: staff
      target: Tout s’est bien passé avec la voiture ?
      pronunciation: too seh byan pah-say ah-vehk lah vwah-tewr
      english: Was everything all right with the car?
      responses:
        - target: Oui, aucun problème.
          pronunciation: wee, oh-kan proh-blehm
          meaning: Yes, no problems.
        - target: Non, il y a un problème avec {part}.
          pronunciation: nohn, eel yah an proh-blehm ah-vehk {part}
          meaning: No, there’s a problem with {part}.
          slots: {part: car_part}
    ask-where-return-car:
      intent: ask_where_return_car
      target: Où est-ce que je rends la voiture ?
      pronunciation: oo ehs kuh zhuh rahn lah vwah-tewr
      english: Where do I return the car?
      responses:
        - target: Ici, au même parking.
          pronunciation: ee-see, oh mehm pahr-keeng
          meaning: Here, in the same car park.
        - target: Suivez les panneaux « retour location ».
          pronunciation: swee-vay lay pah-noh ruh-toor loh-kah-syohn
          meaning: Follow the rental return signs.
    key-drop:
      target: Je peux la rendre en dehors des heures d’ouverture ?
      pronunciation: zhuh puh lah rahndr ahn duh-or day zuhr doo-vehr-tewr
      english: Can I return it out of hours?
      responses:
        - target: Oui, mettez la clé dans la boîte.
          pronunciation: wee, meh-tay lah klay dahn lah bwaht
          meaning: Yes, put the key in the box.
        - target: Non, seulement quand l’agence est ouverte.
          pronunciation: nohn, suhl-mahn kahn lah-zhahns eh too-vehrt
          meaning: No, only when the office is open.
    dispute-car-damage:
      intent: dispute_car_damage
      target: Ces dégâts étaient déjà là.
      pronunciation: say day-gah ay-teh day-zhah lah
      english: That damage was already there.
      responses:
        - target: Vous avez des photos ?
          pronunciation: voo zah-vay day foh-toh
          meaning: Do you have photos?
          answers:
            - target: Oui, prises au départ.
              pronunciation: wee, preez oh day-pahr
              english: Yes, taken when I collected it.
            - target: Non, mais c’est sur la fiche.
              pronunciation: nohn, meh seh sewr lah feesh
              english: No, but it’s on the sheet.
        - target: En effet, c’est noté sur le contrat.
          pronunciation: ahn neh-feh, seh noh-tay sewr luh kohn-trah
          meaning: So it was. It’s on the contract.
