note: >-
  Drive on the right, and give way to traffic from the right unless signs say otherwise. Petrol is “essence” or “sans plomb”, while “gazole”
  and “gasoil” are diesel. After a collision, fill in the “constat” form, but sign only what you understand.
countryNotes:
  - countryCodes: [FR]
    text: >-
      Most French motorways charge tolls, and some have no barriers and must be paid online. Several cities require a Crit’Air sticker. If
      you break down on a motorway, get behind the barrier and use the orange phone or call 112.
  - countryCodes: [BE]
    text: >-
      Belgian motorways are free for cars. Brussels, Antwerp and Ghent have low-emission zones, so check whether a foreign car must be
      registered.
  - countryCodes: [CH]
    text: >-
      Swiss motorways need a “vignette”, sold at the border and online. Motorway signs are green, and blue parking zones need a parking disc.
  - countryCodes: [MC]
    text: >-
      Street parking is scarce in Monaco, so use the underground car parks. Only local cars may drive into the old town.
sections:
  Fuel:
    which-pump:
      speakerRole: staff
      target: C’est quelle pompe ?
      pronunciation: seh kehl pohnp
      english: Which pump is it?
      responses:
        - target: La {pump}.
          pronunciation: lah {pump}
          meaning: Number {pump}.
          slots: {pump: pump_number}
        - target: Celle où est la voiture, là-bas.
          pronunciation: sehl oo eh lah vwah-tewr, lah bah
          meaning: The one where that car is, over there.
    ask-petrol-station:
      intent: ask_petrol_station
      target: Où est la station-service la plus proche ?
      pronunciation: oo eh lah stah-syohn sehr-vees lah plew prosh
      english: Where’s the nearest petrol station?
      responses:
        - target: Au supermarché, à la sortie de la ville.
          pronunciation: oh sew-pehr-mahr-shay, ah lah sor-tee duh lah veel
          meaning: At the supermarket, on the way out of town.
        - target: À une dizaine de kilomètres.
          pronunciation: ah ewn dee-zehn duh kee-loh-mehtr
          meaning: About ten kilometres away.
    fill-up-petrol:
      intent: fill_up_petrol
      target: Le plein de sans-plomb, s’il vous plaît.
      pronunciation: luh plan duh sahn plohn, seel voo pleh
      english: Fill it up with unleaded petrol, please.
      responses:
        - countryCodes: [FR, MC]
          target: Du quatre-vingt-quinze ?
          pronunciation: dew kah-truh-van-kanz
          meaning: Ninety-five octane?
          answers:
            - target: Oui, c’est ça.
              pronunciation: wee, seh sah
              english: Yes, that’s right.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - countryCodes: [BE, CH]
          target: Du nonante-cinq ?
          pronunciation: dew noh-nahnt-sank
          meaning: Ninety-five octane?
          answers:
            - target: Oui, c’est ça.
              pronunciation: wee, seh sah
              english: Yes, that’s right.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: C’est en libre-service.
          pronunciation: seh tahn leebr sehr-vees
          meaning: It’s self-service.
    buy-diesel:
      intent: buy_diesel
      target: Le plein de diesel, s’il vous plaît.
      pronunciation: luh plan duh dyay-zehl, seel voo pleh
      english: Fill it up with diesel, please.
      responses:
        - target: Ouvrez la trappe, s’il vous plaît.
          pronunciation: oo-vray lah trahp, seel voo pleh
          meaning: Open the fuel flap, please.
        - target: Avancez à la pompe suivante.
          pronunciation: ah-vahn-say ah lah pohnp swee-vahnt
          meaning: Move up to the next pump.
    pay-for-pump:
      intent: pay_for_pump
      target: Pompe numéro {pump}, s’il vous plaît.
      pronunciation: pohnp new-may-roh {pump}, seel voo pleh
      english: Pump number {pump}, please.
      slots: {pump: count=4}
      responses:
        - target: Ça fait cinquante-huit vingt.
          pronunciation: sah feh san-kahnt-wee van
          meaning: That’s fifty-eight twenty.
        - target: Celle-là se paie à la pompe.
          pronunciation: sehl lah suh peh ah lah pohnp
          meaning: You pay for that one at the pump.
    ask-ev-charger:
      intent: ask_ev_charger
      target: Où est-ce que je peux recharger une voiture électrique ?
      pronunciation: oo ehs kuh zhuh puh ruh-shahr-zhay ewn vwah-tewr ay-lehk-treek
      english: Where can I charge an electric car?
      responses:
        - target: Il y a des bornes sur le parking.
          pronunciation: eel yah day born sewr luh pahr-keeng
          meaning: There are chargers in the car park.
        - target: Pas ici, à la prochaine aire.
          pronunciation: pah ee-see, ah lah proh-shehn ehr
          meaning: Not here. At the next services.
  Roads and parking:
    ask-road-to:
      intent: ask_road_to
      target: C’est bien la route pour {destination} ?
      pronunciation: seh byan lah root poor {destination}
      english: Is this the road to {destination}?
      slots: {destination: destination}
      responses:
        - target: Oui, continuez tout droit.
          pronunciation: wee, kohn-tee-new-ay too drwah
          meaning: Yes, keep straight on.
        - target: Non, faites demi-tour au rond-point.
          pronunciation: nohn, feht duh-mee toor oh rohn pwan
          meaning: No, turn round at the roundabout.
    ask-toll-payment:
      intent: ask_toll_payment
      target: Comment on paie le péage ?
      pronunciation: koh-mahn ohn peh luh pay-ahzh
      english: How do I pay the toll?
      responses:
        - countryCodes: [FR, MC]
          target: Par carte, dans la voie avec la flèche verte.
          pronunciation: pahr kahrt, dahn lah vwah ah-vehk lah flehsh vehrt
          meaning: By card, in the lane with the green arrow.
        - countryCodes: [FR, MC]
          target: Il n’y a pas de barrière, on paie en ligne.
          pronunciation: eel nyah pah duh bah-ryehr, ohn peh ahn leeny
          meaning: There’s no barrier. You pay online.
        - countryCodes: [BE]
          target: L’autoroute est gratuite pour les voitures.
          pronunciation: loh-toh-root eh grah-tweet poor lay vwah-tewr
          meaning: The motorway is free for cars.
        - countryCodes: [CH]
          target: Il faut acheter la vignette.
          pronunciation: eel foh ahsh-tay lah vee-nyeht
          meaning: You need to buy the vignette.
    vignette:
      answerInput: price
      countryCodes: [CH]
      target: Une vignette pour l’autoroute, s’il vous plaît.
      pronunciation: ewn vee-nyeht poor loh-toh-root, seel voo pleh
      english: A motorway vignette, please.
      responses:
        - target: Collez-la à l’intérieur du pare-brise.
          pronunciation: koh-lay lah ah lan-tay-ryuhr dew pahr breez
          meaning: Stick it inside the windscreen.
        - target: Je n’en ai plus, prenez-la en ligne.
          pronunciation: zhuh nahn nay plew, pruh-nay lah ahn leeny
          meaning: I’ve run out. Get it online.
    ask-restricted-zone:
      intent: ask_restricted_zone
      target: J’ai le droit d’entrer dans le centre en voiture ?
      pronunciation: zhay luh drwah dahn-tray dahn luh sahntr ahn vwah-tewr
      english: Am I allowed to drive into the centre?
      responses:
        - countryCodes: [FR]
          target: Il faut la vignette antipollution.
          pronunciation: eel foh lah vee-nyeht ahn-tee-poh-lew-syohn
          meaning: You need the emissions sticker.
        - countryCodes: [BE]
          target: Il faut enregistrer votre plaque en ligne.
          pronunciation: eel foh ahn-ruh-zhees-tray votr plahk ahn leeny
          meaning: You need to register your number plate online.
        - target: Non, c’est réservé aux riverains.
          pronunciation: nohn, seh ray-zehr-vay oh reev-ran
          meaning: No, it’s for residents only.
        - target: Oui, mais c’est dur de se garer.
          pronunciation: wee, meh seh dewr duh suh gah-ray
          meaning: Yes, but it’s hard to park.
    no-parking:
      speakerRole: staff
      target: Vous ne pouvez pas stationner ici.
      pronunciation: voo nuh poo-vay pah stah-syoh-nay ee-see
      english: You can’t park here.
      responses:
        - target: Pardon, je m’en vais.
          pronunciation: pahr-dohn, zhuh mahn veh
          meaning: Sorry, I’m going.
        - target: Où est le parking le plus proche ?
          pronunciation: oo eh luh pahr-keeng luh plew prosh
          meaning: Where’s the nearest car park?
    ask-park-here:
      intent: ask_park_here
      target: Je peux me garer ici ?
      pronunciation: zhuh puh muh gah-ray ee-see
      english: Can I park here?
      responses:
        - target: Oui, mais c’est payant.
          pronunciation: wee, meh seh pay-yahn
          meaning: Yes, but you have to pay.
        - target: Non, c’est pour les livraisons.
          pronunciation: nohn, seh poor lay lee-vreh-zohn
          meaning: No, it’s for deliveries.
    ask-parking-payment:
      intent: ask_parking_payment
      target: Où est-ce qu’on paie le stationnement ?
      pronunciation: oo ehs kohn peh luh stah-syon-mahn
      english: Where do I pay for parking?
      responses:
        - target: À l’horodateur, avec votre numéro de plaque.
          pronunciation: ah loh-roh-dah-tuhr, ah-vehk votr new-may-roh duh plahk
          meaning: At the meter, with your registration number.
        - target: À la caisse, avant de reprendre la voiture.
          pronunciation: ah lah kehs, ah-vahn duh ruh-prahndr lah vwah-tewr
          meaning: At the pay station, before you go back to the car.
    ask-disabled-parking:
      intent: ask_disabled_parking
      target: Il y a une place de parking pour personne handicapée ?
      pronunciation: eel yah ewn plahs duh pahr-keeng poor pehr-son ahn-dee-kah-pay
      english: Is there a disabled parking space?
      responses:
        - target: Oui, près de l’entrée. Laissez votre carte visible.
          pronunciation: wee, preh duh lahn-tray, leh-say votr kahrt vee-zeebl
          meaning: Yes, by the entrance. Leave your badge on display.
        - target: Elles sont toutes prises.
          pronunciation: ehl sohn toot preez
          meaning: They’re all taken.
    report-car-towed:
      intent: report_car_towed
      target: Je crois que ma voiture a été mise à la fourrière.
      pronunciation: zhuh krwah kuh mah vwah-tewr ah ay-tay meez ah lah foo-ryehr
      english: I think my car has been towed away.
      responses:
        - target: Quelle est l’immatriculation ?
          pronunciation: kehl eh lee-mah-tree-kew-lah-syohn
          meaning: What’s the registration number?
          answers:
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
            - target: C’est sur la clé.
              pronunciation: seh sewr lah klay
              english: It’s on the key.
        - target: Appelez la police, ils vous diront où elle est.
          pronunciation: ah-play lah poh-lees, eel voo dee-rohn oo ehl eh
          meaning: Call the police. They’ll tell you where it is.
    ask-road-open:
      intent: ask_road_open
      target: La route est ouverte ?
      pronunciation: lah root eh too-vehrt
      english: Is the road open?
      responses:
        - target: Oui, ça passe.
          pronunciation: wee, sah pahs
          meaning: Yes, you can get through.
        - target: Non, suivez la déviation.
          pronunciation: nohn, swee-vay lah day-vyah-syohn
          meaning: No, follow the diversion.
    ask-snow-chains:
      intent: ask_snow_chains
      target: Il faut des chaînes à neige ?
      pronunciation: eel foh day shehn ah nehzh
      english: Do I need snow chains?
      responses:
        - target: Oui, elles sont obligatoires pour monter.
          pronunciation: wee, ehl sohn toh-blee-gah-twahr poor mohn-tay
          meaning: Yes, they’re compulsory to go up.
        - target: Non, les pneus hiver suffisent.
          pronunciation: nohn, lay pnuh ee-vehr sew-feez
          meaning: No, winter tyres are enough.
    ask-move-car:
      intent: ask_move_car
      target: Vous pouvez déplacer votre voiture ? Je ne peux pas sortir.
      pronunciation: voo poo-vay day-plah-say votr vwah-tewr, zhuh nuh puh pah sor-teer
      english: Could you move your car? I can’t get out.
      responses:
        - target: Pardon, j’arrive.
          pronunciation: pahr-dohn, zhah-reev
          meaning: Sorry, I’m coming.
        - target: Ce n’est pas la mienne.
          pronunciation: suh neh pah lah myehn
          meaning: It isn’t mine.
  Breakdowns:
    where-is-car:
      speakerRole: staff
      target: Où se trouve le véhicule ?
      pronunciation: oo suh troov luh vay-ee-kewl
      english: Where is the vehicle?
      responses:
        - target: Sur l’autoroute.
          pronunciation: sewr loh-toh-root
          meaning: On the motorway.
        - target: '{place}.'
          pronunciation: '{place}'
          meaning: '{place}.'
          slots: {place: near_place}
    report-breakdown:
      intent: report_breakdown
      target: Ma voiture est en panne.
      pronunciation: mah vwah-tewr eh tahn pahnn
      english: My car has broken down.
      responses:
        - target: J’envoie une dépanneuse.
          pronunciation: zhahn-vwah ewn day-pah-nuhz
          meaning: I’ll send a tow truck.
        - target: Elle démarre ?
          pronunciation: ehl day-mahr
          meaning: Does it start?
          answers:
            - target: Non, pas du tout.
              pronunciation: nohn, pah dew too
              english: No, not at all.
            - target: Oui, mais un voyant est allumé.
              pronunciation: wee, meh an vwah-yahn eh tah-lew-may
              english: Yes, but a warning light is on.
    report-flat-tyre:
      intent: report_flat_tyre
      target: J’ai un pneu crevé.
      pronunciation: zhay an pnuh kruh-vay
      english: I have a flat tyre.
      responses:
        - target: Vous avez une roue de secours ?
          pronunciation: voo zah-vay ewn roo duh suh-koor
          meaning: Do you have a spare wheel?
          answers:
            - target: Oui, j’en ai une.
              pronunciation: wee, zhahn nay ewn
              english: Yes, I have one.
            - target: Non, je n’en ai pas.
              pronunciation: nohn, zhuh nahn nay pah
              english: No, I don’t have one.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: Il faut changer le pneu.
          pronunciation: eel foh shahn-zhay luh pnuh
          meaning: The tyre needs replacing.
    report-flat-battery:
      intent: report_flat_battery
      target: La batterie est à plat.
      pronunciation: lah baht-ree eh tah plah
      english: The car battery is flat.
      responses:
        - target: J’ai des câbles, on va essayer.
          pronunciation: zhay day kahbl, ohn vah ay-say-yay
          meaning: I have jump leads. Let’s try.
        - target: Il faut la remplacer.
          pronunciation: eel foh lah rahn-plah-say
          meaning: It needs replacing.
    report-car-part-fault:
      intent: report_car_part_fault
      target: Il y a un problème avec {part}.
      pronunciation: eel yah an proh-blehm ah-vehk {part}
      english: There’s a problem with {part}.
      slots: {part: car_part}
      responses:
        - target: Je vais regarder ça.
          pronunciation: zhuh veh ruh-gahr-day sah
          meaning: I’ll take a look.
        - target: Ne roulez pas comme ça.
          pronunciation: nuh roo-lay pah kom sah
          meaning: Don’t drive it like that.
    report-wrong-fuel:
      intent: report_wrong_fuel
      target: Je me suis trompé de carburant.
      pronunciation: zhuh muh swee trohn-pay duh kahr-bew-rahn
      feminineForm:
        target: Je me suis trompée de carburant.
        pronunciation: zhuh muh swee trohn-pay duh kahr-bew-rahn
      english: I’ve put in the wrong fuel.
      responses:
        - target: Surtout, ne démarrez pas.
          pronunciation: sewr-too, nuh day-mah-ray pah
          meaning: Whatever you do, don’t start the engine.
        - target: Il faut vidanger le réservoir.
          pronunciation: eel foh vee-dahn-zhay luh ray-zehr-vwahr
          meaning: The tank has to be drained.
    report-keys-locked-in:
      intent: report_keys_locked_in
      target: J’ai enfermé les clés dans la voiture.
      pronunciation: zhay ahn-fehr-may lay klay dahn lah vwah-tewr
      english: I’ve locked the keys in the car.
      responses:
        - target: Je vous envoie un dépanneur.
          pronunciation: zhuh voo zahn-vwah an day-pah-nuhr
          meaning: I’ll send a mechanic out to you.
        - target: C’est une voiture de location ?
          pronunciation: seh tewn vwah-tewr duh loh-kah-syohn
          meaning: Is it a hire car?
          answers:
            - target: Oui, c’est ça.
              pronunciation: wee, seh sah
              english: Yes, that’s right.
            - target: Non, c’est la mienne.
              pronunciation: nohn, seh lah myehn
              english: No, it’s mine.
  Accidents:
    accident-form:
      speakerRole: staff
      target: On fait un constat ?
      pronunciation: ohn feh an kohn-stah
      english: Shall we fill in an accident report?
      responses:
        - target: Oui, je remplis ma partie en anglais.
          pronunciation: wee, zhuh rahn-plee mah pahr-tee ahn nahn-gleh
          meaning: Yes, I’ll fill in my part in English.
        - target: Je préfère appeler la police.
          pronunciation: zhuh pray-fehr ah-play lah poh-lees
          meaning: I’d rather call the police.
    report-minor-collision:
      intent: report_minor_collision
      target: J’ai eu un accident de voiture. Il n’y a pas de blessé.
      pronunciation: zhay ew an nahk-see-dahn duh vwah-tewr, eel nyah pah duh bleh-say
      english: I’ve had a car accident. Nobody is hurt.
      responses:
        - target: Mettez-vous en sécurité et remplissez un constat.
          pronunciation: meh-tay voo ahn say-kew-ree-tay ay rahn-plee-say an kohn-stah
          meaning: Get to a safe place and fill in an accident report.
        - target: La voiture peut rouler ?
          pronunciation: lah vwah-tewr puh roo-lay
          meaning: Can the car be driven?
          answers:
            - target: Oui, elle roule encore.
              pronunciation: wee, ehl rool ahn-kor
              english: Yes, it can still be driven.
            - target: Non, il faut une dépanneuse.
              pronunciation: nohn, eel foh ewn day-pah-nuhz
              english: No, it needs a tow truck.
    ask-driver-details:
      intent: ask_driver_details
      target: Je peux avoir votre nom et les coordonnées de votre assurance ?
      pronunciation: zhuh puh ah-vwahr votr nohn ay lay koh-or-doh-nay duh votr ah-sew-rahns
      english: May I have your name and insurance details?
      responses:
        - target: Oui, prenez mes papiers en photo.
          pronunciation: wee, pruh-nay may pah-pyay ahn foh-toh
          meaning: Yes, take a photo of my documents.
        - target: On va tout mettre sur le constat.
          pronunciation: ohn vah too mehtr sewr luh kohn-stah
          meaning: We’ll put it all on the accident report.
