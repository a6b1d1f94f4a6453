note: >-
  Call 112 in France, Belgium, Switzerland or Monaco. Say where you are first, then what has happened. Stay on the line until you are told
  to hang up.
countryNotes:
  - countryCodes: [FR]
    text: >-
      In France you can also dial 15 for an ambulance, 17 for the police and 18 for the fire brigade, or text 114 if you cannot speak or
      hear.
  - countryCodes: [BE]
    text: >-
      In Belgium 112 reaches an ambulance or the fire brigade, and 101 the police.
  - countryCodes: [CH]
    text: >-
      In Switzerland you can also dial 144 for an ambulance, 117 for the police, 118 for the fire brigade and 1414 for air rescue.
  - countryCodes: [MC]
    text: >-
      In Monaco you can also dial 17 for the police, and 18 for the fire brigade, who run the ambulances.
sections:
  Getting help:
    help:
      intent: shout_help
      target: Au secours !
      pronunciation: oh suh-koor
      english: Help!
      responses:
        - target: Qu’est-ce qui se passe ?
          pronunciation: kehs kee suh pahs
          meaning: What’s happening?
          answers:
            - target: Quelqu’un est blessé.
              pronunciation: kehl-kan eh bleh-say
              english: Someone is hurt.
            - target: Quelqu’un fait un malaise.
              pronunciation: kehl-kan feh an mah-lehz
              english: Someone has been taken ill.
            - target: Je suis en danger.
              pronunciation: zhuh swee zahn dahn-zhay
              english: I’m in danger.
        - target: J’arrive !
          pronunciation: zhah-reev
          meaning: I’m coming!
    ambulance:
      intent: call_ambulance
      target: Appelez une ambulance !
      pronunciation: ah-play ewn ahn-bew-lahns
      english: Call an ambulance!
      responses:
        - target: Je l’appelle tout de suite.
          pronunciation: zhuh lah-pehl toot sweet
          meaning: I’m calling one now.
        - target: Elle est en route.
          pronunciation: ehl eh tahn root
          meaning: It’s on its way.
    police:
      intent: call_police
      target: Appelez la police !
      pronunciation: ah-play lah poh-lees
      english: Call the police!
      responses:
        - target: J’appelle, restez avec moi.
          pronunciation: zhah-pehl, rehs-tay ah-vehk mwah
          meaning: I’m calling, stay with me.
        - target: Vous êtes en danger ?
          pronunciation: voo zeht ahn dahn-zhay
          meaning: Are you in danger?
          answers:
            - target: Oui, faites vite !
              pronunciation: wee, feht veet
              english: Yes, hurry!
            - target: Non, plus maintenant.
              pronunciation: nohn, plew mant-nahn
              english: No, not any more.
    fire:
      intent: report_fire
      target: Au feu ! Appelez les pompiers !
      pronunciation: oh fuh, ah-play lay pohn-pyay
      english: Fire! Call the fire brigade!
      responses:
        - target: Sortez tout de suite !
          pronunciation: sor-tay toot sweet
          meaning: Get out now!
        - target: Il reste quelqu’un dedans ?
          pronunciation: eel rehst kehl-kan duh-dahn
          meaning: Is anyone still inside?
          answers:
            - target: Oui, il reste quelqu’un !
              pronunciation: wee, eel rehst kehl-kan
              english: Yes, someone is still inside!
            - target: Non, tout le monde est sorti.
              pronunciation: nohn, too luh mohnd eh sor-tee
              english: No, everyone is out.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
    where:
      speakerRole: staff
      target: Où êtes-vous exactement ?
      pronunciation: oo eht voo ehg-zahk-tuh-mahn
      english: Where exactly are you?
      responses:
        - target: Je vous lis le nom de la rue.
          pronunciation: zhuh voo lee luh nohn duh lah rew
          meaning: I’ll read you the street name.
        - target: Je ne sais pas, localisez mon téléphone.
          pronunciation: zhuh nuh seh pah, loh-kah-lee-zay mohn tay-lay-fon
          meaning: I don’t know. Locate my phone.
    interpreter:
      target: Il me faut quelqu’un qui parle anglais.
      pronunciation: eel muh foh kehl-kan kee pahrl ahn-gleh
      english: I need someone who speaks English.
      responses:
        - target: Ne raccrochez pas.
          pronunciation: nuh rah-kroh-shay pah
          meaning: Don’t hang up.
        - target: Je cherche un interprète.
          pronunciation: zhuh shehrsh an nan-tehr-preht
          meaning: I’m finding an interpreter.
    accident:
      target: Il y a eu un accident.
      pronunciation: eel yah ew an nahk-see-dahn
      english: There’s been an accident.
      responses:
        - target: Il y a des blessés ?
          pronunciation: eel yah day bleh-say
          meaning: Is anyone hurt?
          answers:
            - target: Oui, {people}.
              pronunciation: wee, {people}
              english: Yes, {people}.
              slots: {people: people=1}
            - target: Non, personne.
              pronunciation: nohn, pehr-son
              english: No, nobody.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: Mettez-vous en sécurité.
          pronunciation: meh-tay voo ahn say-kew-ree-tay
          meaning: Get to a safe place.
    need-doctor:
      intent: need_doctor
      target: J’ai besoin d’un médecin.
      pronunciation: zhay buh-zwan dan mayd-san
      english: I need a doctor.
      responses:
        - target: J’en appelle un tout de suite.
          pronunciation: zhahn nah-pehl an toot sweet
          meaning: I’ll call one right away.
        - target: C’est urgent ?
          pronunciation: seh tewr-zhahn
          meaning: Is it urgent?
          answers:
            - target: Oui, très urgent.
              pronunciation: wee, treh zewr-zhahn
              english: Yes, very urgent.
            - target: Non, mais il m’en faut un aujourd’hui.
              pronunciation: nohn, meh eel mahn foh an oh-zhoor-dwee
              english: No, but I need one today.
    state-emergency-location:
      intent: state_emergency_location
      target: Nous sommes à {address}.
      pronunciation: noo som ah {address}
      english: We’re at {address}.
      slots: {address: address}
      responses:
        - target: Les secours arrivent.
          pronunciation: lay suh-koor ah-reev
          meaning: Help is on its way.
        - target: Il y a un code à la porte ?
          pronunciation: eel yah an kod ah lah port
          meaning: Is there a door code?
          answers:
            - target: Oui, je vous le donne.
              pronunciation: wee, zhuh voo luh don
              english: Yes, I’ll give it to you.
            - target: Non, c’est ouvert.
              pronunciation: nohn, seh too-vehr
              english: No, it’s open.
    hospital:
      intent: ask_emergency_department
      target: Où sont les urgences ?
      pronunciation: oo sohn lay zewr-zhahns
      english: Where is A&E?
      responses:
        - target: À l’hôpital, à dix minutes.
          pronunciation: ah loh-pee-tahl, ah dee mee-newt
          meaning: At the hospital, ten minutes away.
        - target: Appelez d’abord le cent douze.
          pronunciation: ah-play dah-bor luh sahn dooz
          meaning: Call 112 first.
    phone:
      intent: ask_use_phone
      target: Je peux utiliser votre téléphone ? C’est urgent.
      pronunciation: zhuh puh ew-tee-lee-zay votr tay-lay-fon, seh tewr-zhahn
      english: May I use your phone? It’s urgent.
      responses:
        - target: Tenez, allez-y.
          pronunciation: tuh-nay, ah-lay zee
          meaning: Here, go ahead.
        - target: Dites-moi le numéro.
          pronunciation: deet mwah luh new-may-roh
          meaning: Tell me the number.
    report-drowning:
      intent: report_drowning
      target: Quelqu’un se noie !
      pronunciation: kehl-kan suh nwah
      english: Someone is drowning!
      responses:
        - target: Montrez-moi où !
          pronunciation: mohn-tray mwah oo
          meaning: Show me where!
        - target: J’appelle les secours, n’entrez pas dans l’eau.
          pronunciation: zhah-pehl lay suh-koor, nahn-tray pah dahn loh
          meaning: I’m calling for help. Stay out of the water.
  Ill or hurt:
    not-breathing:
      intent: report_not_breathing
      target: Cette personne ne respire plus.
      pronunciation: seht pehr-son nuh rehs-peer plew
      english: This person has stopped breathing.
      responses:
        - target: Commencez le massage cardiaque.
          pronunciation: koh-mahn-say luh mah-sahzh kahr-dyahk
          meaning: Start chest compressions.
        - target: J’appelle les secours.
          pronunciation: zhah-pehl lay suh-koor
          meaning: I’m calling the emergency services.
    conscious:
      speakerRole: staff
      target: La personne est consciente ?
      pronunciation: lah pehr-son eh kohn-syahnt
      english: Is the person conscious?
      responses:
        - target: Oui, elle me répond.
          pronunciation: wee, ehl muh ray-pohn
          meaning: Yes, they’re answering me.
        - target: Non, elle ne réagit pas.
          pronunciation: nohn, ehl nuh ray-ah-zhee pah
          meaning: No, they’re not responding.
    defibrillator:
      intent: ask_defibrillator
      target: Trouvez un défibrillateur, vite !
      pronunciation: troo-vay an day-fee-bree-lah-tuhr, veet
      english: Find a defibrillator, quickly!
      responses:
        - target: Je cours le chercher.
          pronunciation: zhuh koor luh shehr-shay
          meaning: I’ll run and get it.
        - target: Il n’y en a pas, continuez à masser.
          pronunciation: eel nyahn nah pah, kohn-tee-new-ay ah mah-say
          meaning: There isn’t one. Keep doing compressions.
    report-unconscious:
      intent: report_unconscious
      target: Quelqu’un a perdu connaissance.
      pronunciation: kehl-kan ah pehr-dew koh-neh-sahns
      english: Someone is unconscious.
      responses:
        - target: La personne respire ?
          pronunciation: lah pehr-son rehs-peer
          meaning: Is the person breathing?
          answers:
            - target: Oui, elle respire.
              pronunciation: wee, ehl rehs-peer
              english: Yes, they’re breathing.
            - target: Non, elle ne respire pas.
              pronunciation: nohn, ehl nuh rehs-peer pah
              english: No, they’re not breathing.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: J’appelle une ambulance.
          pronunciation: zhah-pehl ewn ahn-bew-lahns
          meaning: I’m calling an ambulance.
    report-choking:
      intent: report_choking
      target: Quelqu’un s’étouffe !
      pronunciation: kehl-kan say-toof
      english: Someone is choking!
      responses:
        - target: La personne arrive à tousser ?
          pronunciation: lah pehr-son ah-reev ah too-say
          meaning: Can the person cough?
          answers:
            - target: Oui, elle tousse.
              pronunciation: wee, ehl toos
              english: Yes, they’re coughing.
            - target: Non, aucun son ne sort.
              pronunciation: nohn, oh-kan sohn nuh sor
              english: No, they can’t make a sound.
        - target: J’arrive, appelez les secours !
          pronunciation: zhah-reev, ah-play lay suh-koor
          meaning: I’m coming. Call the emergency services!
    stroke:
      intent: report_stroke
      target: Je crois que c’est un AVC.
      pronunciation: zhuh krwah kuh seh tan nah-vay-say
      english: I think it’s a stroke.
      responses:
        - target: Ça a commencé à quelle heure ?
          pronunciation: sah ah koh-mahn-say ah kehl uhr
          meaning: What time did it start?
          answers:
            - target: Vers {time}.
              pronunciation: vehr {time}
              english: At about {time}.
              slots: {time: time}
            - target: Il y a {elapsed}.
              pronunciation: eel yah {elapsed}
              english: '{elapsed} ago.'
              slots: {elapsed: elapsed=one_hour}
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: Ne lui donnez rien à boire.
          pronunciation: nuh lwee doh-nay ryan nah bwahr
          meaning: Don’t give them anything to drink.
    anaphylaxis:
      target: C’est une réaction allergique grave.
      pronunciation: seh tewn ray-ahk-syohn ah-lehr-zheek grahv
      english: This is a severe allergic reaction.
      responses:
        - target: Il y a un stylo d’adrénaline ?
          pronunciation: eel yah an stee-loh dah-dray-nah-leen
          meaning: Is there an adrenaline pen?
          answers:
            - target: Oui, dans le sac.
              pronunciation: wee, dahn luh sahk
              english: Yes, in the bag.
            - target: Non, appelez une ambulance !
              pronunciation: nohn, ah-play ewn ahn-bew-lahns
              english: No, call an ambulance!
        - target: J’appelle une ambulance.
          pronunciation: zhah-pehl ewn ahn-bew-lahns
          meaning: I’m calling an ambulance.
    report-anaphylaxis:
      intent: report_anaphylaxis
      target: C’est une réaction allergique grave. Il faut de l’adrénaline.
      pronunciation: seh tewn ray-ahk-syohn ah-lehr-zheek grahv, eel foh duh lah-dray-nah-leen
      english: This is a severe allergic reaction. We need adrenaline.
      responses:
        - target: Il y a un stylo d’adrénaline ?
          pronunciation: eel yah an stee-loh dah-dray-nah-leen
          meaning: Is there an adrenaline pen?
          answers:
            - target: Oui, dans le sac.
              pronunciation: wee, dahn luh sahk
              english: Yes, in the bag.
            - target: Non, appelez une ambulance !
              pronunciation: nohn, ah-play ewn ahn-bew-lahns
              english: No, call an ambulance!
        - target: J’appelle une ambulance.
          pronunciation: zhah-pehl ewn ahn-bew-lahns
          meaning: I’m calling an ambulance.
    bleeding:
      intent: report_heavy_bleeding
      target: Ça saigne beaucoup.
      pronunciation: sah sehny boh-koo
      english: It’s bleeding heavily.
      responses:
        - target: Appuyez fort sur la plaie.
          pronunciation: ah-pwee-yay for sewr lah pleh
          meaning: Press hard on the wound.
        - target: Allongez-vous.
          pronunciation: ah-lohn-zhay voo
          meaning: Lie down.
    report-accident:
      intent: report_accident
      target: Il y a eu un accident. Quelqu’un est blessé.
      pronunciation: eel yah ew an nahk-see-dahn, kehl-kan eh bleh-say
      english: There’s been an accident. Someone is hurt.
      responses:
        - target: Ne déplacez pas la personne, j’appelle les secours.
          pronunciation: nuh day-plah-say pah lah pehr-son, zhah-pehl lay suh-koor
          meaning: Don’t move them. I’m calling for help.
        - target: La personne respire ?
          pronunciation: lah pehr-son rehs-peer
          meaning: Is the person breathing?
          answers:
            - target: Oui, elle respire.
              pronunciation: wee, ehl rehs-peer
              english: Yes, they’re breathing.
            - target: Non, elle ne respire pas.
              pronunciation: nohn, ehl nuh rehs-peer pah
              english: No, they’re not breathing.
    report-seizure:
      intent: report_seizure
      target: Quelqu’un a des convulsions.
      pronunciation: kehl-kan ah day kohn-vewl-syohn
      english: Someone is having a seizure.
      responses:
        - target: Protégez sa tête, ne mettez rien dans sa bouche.
          pronunciation: proh-tay-zhay sah teht, nuh meh-tay ryan dahn sah boosh
          meaning: Protect their head, and put nothing in their mouth.
        - target: Depuis combien de temps ?
          pronunciation: duh-pwee kohn-byan duh tahn
          meaning: For how long?
          answers:
            - target: Moins de cinq minutes.
              pronunciation: mwan duh sank mee-newt
              english: Less than five minutes.
            - target: Plus de cinq minutes.
              pronunciation: plew duh sank mee-newt
              english: More than five minutes.
    report-poisoning:
      intent: report_poisoning
      target: Mon enfant a avalé un produit toxique.
      pronunciation: mohn nahn-fahn ah ah-vah-lay an proh-dwee tok-seek
      english: My child has swallowed something poisonous.
      responses:
        - target: Ne le faites pas vomir, j’appelle les secours.
          pronunciation: nuh luh feht pah voh-meer, zhah-pehl lay suh-koor
          meaning: Don’t make them vomit. I’m calling for help.
        - target: Qu’est-ce qu’il a avalé ?
          pronunciation: kehs keel ah ah-vah-lay
          meaning: What did they swallow?
          answers:
            - target: Ceci, voici l’emballage.
              pronunciation: suh-see, vwah-see lahn-bah-lahzh
              english: This. Here’s the packaging.
            - target: Des médicaments.
              pronunciation: day may-dee-kah-mahn
              english: Medicines.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
  Medical:
    chest:
      intent: report_chest_pain
      target: J’ai une forte douleur dans la poitrine.
      pronunciation: zhay ewn fort doo-luhr dahn lah pwah-treen
      english: I have severe chest pain.
      responses:
        - target: Ne bougez pas, j’appelle une ambulance.
          pronunciation: nuh boo-zhay pah, zhah-pehl ewn ahn-bew-lahns
          meaning: Don’t move, I’m calling an ambulance.
        - target: Depuis combien de temps ?
          pronunciation: duh-pwee kohn-byan duh tahn
          meaning: For how long?
          answers:
            - target: Depuis {elapsed}.
              pronunciation: duh-pwee {elapsed}
              english: For {elapsed}.
              slots: {elapsed: elapsed=ten_minutes}
            - target: Ça vient de commencer.
              pronunciation: sah vyan duh koh-mahn-say
              english: It has just started.
    breathe:
      intent: report_cannot_breathe
      target: Je n’arrive pas à respirer.
      pronunciation: zhuh nah-reev pah ah rehs-pee-ray
      english: I can’t breathe.
      responses:
        - target: Restez assis, j’appelle les secours.
          pronunciation: rehs-tay ah-see, zhah-pehl lay suh-koor
          meaning: Stay sitting up, I’m calling for help.
        - target: Vous avez un inhalateur ?
          pronunciation: voo zah-vay an nee-nah-lah-tuhr
          meaning: Do you have an inhaler?
          answers:
            - target: Oui, dans mon sac.
              pronunciation: wee, dahn mohn sahk
              english: Yes, in my bag.
            - target: Non, appelez une ambulance !
              pronunciation: nohn, ah-play ewn ahn-bew-lahns
              english: No, call an ambulance!
    adrenaline:
      intent: locate_adrenaline_pen
      target: Mon stylo d’adrénaline est dans mon sac.
      pronunciation: mohn stee-loh dah-dray-nah-leen eh dahn mohn sahk
      english: My adrenaline pen is in my bag.
      responses:
        - target: Je l’ai. Dans la cuisse ?
          pronunciation: zhuh lay, dahn lah kwees
          meaning: I’ve got it. In the thigh?
          answers:
            - target: Oui, sur le côté de la cuisse.
              pronunciation: wee, sewr luh koh-tay duh lah kwees
              english: Yes, in the outer thigh.
            - target: Donnez-le-moi, vite.
              pronunciation: doh-nay luh mwah, veet
              english: Give it to me, quickly.
        - target: Quelle poche ?
          pronunciation: kehl posh
          meaning: Which pocket?
          answers:
            - target: La poche de devant.
              pronunciation: lah posh duh duh-vahn
              english: The front pocket.
            - target: À l’intérieur. Videz le sac.
              pronunciation: ah lan-tay-ryuhr, vee-day luh sahk
              english: Inside. Empty the bag.
    diabetic:
      intent: report_low_blood_sugar
      target: Je suis diabétique et je fais une hypoglycémie. Il me faut du sucre.
      pronunciation: zhuh swee dyah-bay-teek ay zhuh feh ewn ee-poh-glee-say-mee, eel muh foh dew sewkr
      english: I’m diabetic and my blood sugar is low. I need sugar.
      responses:
        - target: Buvez ce jus.
          pronunciation: bew-vay suh zhew
          meaning: Drink this juice.
        - target: Asseyez-vous, j’en apporte.
          pronunciation: ah-say-yay voo, zhahn nah-port
          meaning: Sit down, I’ll bring some.
    pain:
      speakerRole: staff
      target: Où avez-vous mal ?
      pronunciation: oo ah-vay voo mahl
      english: Where does it hurt?
      responses:
        - target: '{part}.'
          pronunciation: '{part}'
          meaning: '{part}.'
          slots: {part: body_part}
        - target: À la tête et au cou.
          pronunciation: ah lah teht ay oh koo
          meaning: My head and neck.
        - target: Ici, je ne peux pas bouger.
          pronunciation: ee-see, zhuh nuh puh pah boo-zhay
          meaning: Here, I can’t move.
    report-asthma-attack:
      intent: report_asthma_attack
      target: Je fais une crise d’asthme. Il me faut mon inhalateur.
      pronunciation: zhuh feh ewn kreez dahsm, eel muh foh mohn nee-nah-lah-tuhr
      english: I’m having an asthma attack. I need my inhaler.
      responses:
        - target: Où est-il ?
          pronunciation: oo eh teel
          meaning: Where is it?
          answers:
            - target: Dans mon sac.
              pronunciation: dahn mohn sahk
              english: In my bag.
            - target: Je ne l’ai pas. Appelez une ambulance !
              pronunciation: zhuh nuh lay pah, ah-play ewn ahn-bew-lahns
              english: I don’t have it. Call an ambulance!
        - target: Asseyez-vous, j’appelle les secours.
          pronunciation: ah-say-yay voo, zhah-pehl lay suh-koor
          meaning: Sit down, I’m calling for help.
    report-fall:
      intent: report_fall
      target: Je suis tombé et je ne peux pas me relever.
      pronunciation: zhuh swee tohn-bay ay zhuh nuh puh pah muh ruhl-vay
      feminineForm:
        target: Je suis tombée et je ne peux pas me relever.
        pronunciation: zhuh swee tohn-bay ay zhuh nuh puh pah muh ruhl-vay
      english: I’ve fallen and can’t get up.
      responses:
        - target: Ne bougez pas, j’appelle les secours.
          pronunciation: nuh boo-zhay pah, zhah-pehl lay suh-koor
          meaning: Don’t move, I’m calling for help.
        - target: Vous vous êtes cogné la tête ?
          pronunciation: voo voo zeht koh-nyay lah teht
          meaning: Did you hit your head?
          answers:
            - target: Oui, je me suis cogné la tête.
              pronunciation: wee, zhuh muh swee koh-nyay lah teht
              english: Yes, I hit my head.
            - target: Non, pas la tête.
              pronunciation: nohn, pah lah teht
              english: No, not my head.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
    report-pregnancy-emergency:
      intent: report_pregnancy_emergency
      target: Je suis enceinte et j’ai besoin d’aide de toute urgence.
      pronunciation: zhuh swee zahn-sant ay zhay buh-zwan dehd duh toot ewr-zhahns
      english: I’m pregnant and need urgent help.
      responses:
        - target: J’appelle une ambulance.
          pronunciation: zhah-pehl ewn ahn-bew-lahns
          meaning: I’m calling an ambulance.
        - target: Qu’est-ce qui se passe ?
          pronunciation: kehs kee suh pahs
          meaning: What’s happening?
          answers:
            - target: Je perds du sang.
              pronunciation: zhuh pehr dew sahn
              english: I’m bleeding.
            - target: J’ai des contractions.
              pronunciation: zhay day kohn-trahk-syohn
              english: I’m having contractions.
            - target: J’ai perdu les eaux.
              pronunciation: zhay pehr-dew lay zoh
              english: My waters have broken.
  Missing child:
    child:
      target: J’ai perdu mon enfant.
      pronunciation: zhay pehr-dew mohn nahn-fahn
      english: I’ve lost my child.
      responses:
        - target: Vous avez une photo ?
          pronunciation: voo zah-vay ewn foh-toh
          meaning: Do you have a photo?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, je vais vous le décrire.
              pronunciation: nohn, zhuh veh voo luh day-kreer
              english: No, I’ll describe them.
        - target: Votre enfant a quel âge ?
          pronunciation: votr ahn-fahn ah kehl ahzh
          meaning: How old is your child?
          answers:
            - target: '{age}. Voici une photo.'
              pronunciation: '{age}, vwah-see ewn foh-toh'
              english: '{age}. Here’s a photo.'
              slots: {age: child_age}
            - target: '{age}. Son haut est {colour}.'
              pronunciation: '{age}, sohn oh eh {colour}'
              english: '{age}. Their top is {colour}.'
              slots: {age: child_age, colour: colour=red}
    report-missing-son:
      intent: report_missing_son
      target: Je ne trouve plus mon fils.
      pronunciation: zhuh nuh troov plew mohn fees
      english: I can’t find my son.
      responses:
        - target: Il a quel âge ?
          pronunciation: eel ah kehl ahzh
          meaning: How old is he?
          answers:
            - target: Il a {age}.
              pronunciation: eel ah {age}
              english: He’s {age}.
              slots: {age: child_age=6}
            - target: Il a {age}. Voici une photo.
              pronunciation: eel ah {age}, vwah-see ewn foh-toh
              english: He’s {age}. Here’s a photo.
              slots: {age: child_age=6}
        - target: Restez ici, je donne l’alerte.
          pronunciation: rehs-tay ee-see, zhuh don lah-lehrt
          meaning: Stay here, I’ll raise the alarm.
    report-missing-daughter:
      intent: report_missing_daughter
      target: Je ne trouve plus ma fille.
      pronunciation: zhuh nuh troov plew mah feey
      english: I can’t find my daughter.
      responses:
        - target: Elle a quel âge ?
          pronunciation: ehl ah kehl ahzh
          meaning: How old is she?
          answers:
            - target: Elle a {age}.
              pronunciation: ehl ah {age}
              english: She’s {age}.
              slots: {age: child_age=6}
            - target: Elle a {age}. Voici une photo.
              pronunciation: ehl ah {age}, vwah-see ewn foh-toh
              english: She’s {age}. Here’s a photo.
              slots: {age: child_age=6}
        - target: On va faire une annonce tout de suite.
          pronunciation: ohn vah fehr ewn ah-nohns toot sweet
          meaning: We’ll make an announcement right away.
  Police:
    stolen:
      intent: report_stolen_item
      target: On m’a volé {item}.
      pronunciation: ohn mah voh-lay {item}
      english: Someone has stolen {item}.
      slots: {item: belonging}
      responses:
        - target: Où et quand ?
          pronunciation: oo ay kahn
          meaning: Where and when?
          answers:
            - target: Ici, à l’instant.
              pronunciation: ee-see, ah lan-stahn
              english: Here, just now.
            - target: '{place}, vers {time}.'
              pronunciation: '{place}, vehr {time}'
              english: '{place}, at about {time}.'
              slots: {place: near_place, time: time=15:00}
        - target: Il faut porter plainte.
          pronunciation: eel foh por-tay plant
          meaning: You need to report it to the police.
    attacked:
      intent: report_assault
      target: On m’a agressé.
      pronunciation: ohn mah ah-greh-say
      feminineForm:
        target: On m’a agressée.
        pronunciation: ohn mah ah-greh-say
      english: I’ve been attacked.
      responses:
        - target: Vous êtes en sécurité ici.
          pronunciation: voo zeht ahn say-kew-ree-tay ee-see
          meaning: You’re safe here.
        - target: Vous avez besoin d’un médecin ?
          pronunciation: voo zah-vay buh-zwan dan mayd-san
          meaning: Do you need a doctor?
          answers:
            - target: Oui, vite.
              pronunciation: wee, veet
              english: Yes, quickly.
            - target: Non, appelez la police.
              pronunciation: nohn, ah-play lah poh-lees
              english: No, call the police.
    followed:
      intent: report_being_followed
      target: Quelqu’un me suit, je peux rester ici ?
      pronunciation: kehl-kan muh swee, zhuh puh rehs-tay ee-see
      english: Someone is following me. Can I stay here?
      responses:
        - target: Oui, entrez vite.
          pronunciation: wee, ahn-tray veet
          meaning: Yes, come in quickly.
        - target: Oui, j’appelle la police.
          pronunciation: wee, zhah-pehl lah poh-lees
          meaning: Yes, I’m calling the police.
    leave-me:
      intent: say_leave_me_alone
      target: Laissez-moi tranquille !
      pronunciation: leh-say mwah trahn-keel
      english: Leave me alone!
      responses:
        - target: D’accord, je m’en vais.
          pronunciation: dah-kor, zhuh mahn veh
          meaning: All right, I’m going.
        - target: Cette personne vous embête ?
          pronunciation: seht pehr-son voo zahn-beht
          meaning: Is this person bothering you?
          answers:
            - target: Oui, aidez-moi.
              pronunciation: wee, eh-day mwah
              english: Yes, help me.
            - target: Non, ça va, merci.
              pronunciation: nohn, sah vah, mehr-see
              english: No, I’m all right, thanks.
    report:
      target: Je veux porter plainte.
      pronunciation: zhuh vuh por-tay plant
      english: I want to report a crime.
      responses:
        - target: On va prendre votre déposition.
          pronunciation: ohn vah prahndr votr day-poh-zee-syohn
          meaning: We’ll take your statement.
        - target: Il faut aller au commissariat.
          pronunciation: eel foh ah-lay oh koh-mee-sah-ryah
          meaning: You need to go to the police station.
    passport:
      intent: report_lost_item
      target: J’ai perdu {item}.
      pronunciation: zhay pehr-dew {item}
      english: I’ve lost {item}.
      slots: {item: belonging=passport}
      responses:
        - target: Vous pouvez déclarer la perte à la police.
          pronunciation: voo poo-vay day-klah-ray lah pehrt ah lah poh-lees
          meaning: You can report the loss to the police.
        - target: Vous savez où ?
          pronunciation: voo sah-vay oo
          meaning: Do you know where?
          answers:
            - target: '{place}.'
              pronunciation: '{place}'
              english: '{place}.'
              slots: {place: near_place}
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
    say-do-not-touch:
      intent: say_do_not_touch
      target: Ne me touchez pas !
      pronunciation: nuh muh too-shay pah
      english: Don’t touch me!
      responses:
        - target: Pardon, je m’écarte.
          pronunciation: pahr-dohn, zhuh may-kahrt
          meaning: Sorry, I’ll move away.
        - target: Venez avec moi, j’appelle la police.
          pronunciation: vuh-nay ah-vehk mwah, zhah-pehl lah poh-lees
          meaning: Come with me, I’m calling the police.
    shout-thief:
      intent: shout_thief
      target: Au voleur !
      pronunciation: oh voh-luhr
      english: Stop, thief!
      responses:
        - target: Il est parti par où ?
          pronunciation: eel eh pahr-tee pahr oo
          meaning: Which way did he go?
          answers:
            - target: Par là !
              pronunciation: pahr lah
              english: That way!
            - target: Je n’ai pas vu.
              pronunciation: zhuh nay pah vew
              english: I didn’t see.
        - target: J’appelle la police !
          pronunciation: zhah-pehl lah poh-lees
          meaning: I’m calling the police!
    contact-embassy:
      intent: contact_embassy
      target: Je dois contacter mon ambassade.
      pronunciation: zhuh dwah kohn-tahk-tay mohn nahn-bah-sahd
      english: I need to contact my embassy.
      responses:
        - target: Vous venez de quel pays ?
          pronunciation: voo vuh-nay duh kehl pay-ee
          meaning: Which country are you from?
          answers:
            - target: Je viens {country}.
              pronunciation: zhuh vyan {country}
              english: I’m {country}.
              slots: {country: from_country}
            - target: C’est indiqué sur mon passeport, regardez.
              pronunciation: seh tan-dee-kay sewr mohn pahs-por, ruh-gahr-day
              english: It’s on my passport. Have a look.
        - target: Je vous cherche le numéro.
          pronunciation: zhuh voo shehrsh luh new-may-roh
          meaning: I’ll find you the number.
  Danger:
    shout-warning:
      intent: shout_warning
      target: Attention !
      pronunciation: ah-tahn-syohn
      english: Look out!
      responses:
        - target: Merci, je n’avais pas vu !
          pronunciation: mehr-see, zhuh nah-veh pah vew
          meaning: Thanks, I hadn’t seen it!
        - target: Reculez !
          pronunciation: ruh-kew-lay
          meaning: Get back!
    ask-person-ok:
      intent: ask_person_ok
      target: Ça va ? Vous avez besoin d’aide ?
      pronunciation: sah vah, voo zah-vay buh-zwan dehd
      english: Are you all right? Do you need help?
      responses:
        - target: Ça va, je n’ai rien.
          pronunciation: sah vah, zhuh nay ryan
          meaning: I’m all right, I’m not hurt.
        - target: Appelez les secours !
          pronunciation: ah-play lay suh-koor
          meaning: Call the emergency services!
    ask-evacuation-route:
      intent: ask_evacuation_route
      target: Il faut évacuer ? Où est-ce qu’on doit aller ?
      pronunciation: eel foh ay-vah-kew-ay, oo ehs kohn dwah ah-lay
      english: Do we need to evacuate? Where should we go?
      responses:
        - target: Oui, suivez-moi, vite !
          pronunciation: wee, swee-vay mwah, veet
          meaning: Yes, follow me, quickly!
        - target: Non, restez à l’intérieur.
          pronunciation: nohn, rehs-tay ah lan-tay-ryuhr
          meaning: No, stay indoors.
    ask-stay-for-safety:
      intent: ask_stay_for_safety
      target: Je ne me sens pas en sécurité. Je peux rester ici avec vous ?
      pronunciation: zhuh nuh muh sahn pah ahn say-kew-ree-tay, zhuh puh rehs-tay ee-see ah-vehk voo
      english: I don’t feel safe. Can I stay here with you?
      responses:
        - target: Bien sûr, restez là.
          pronunciation: byan sewr, rehs-tay lah
          meaning: Of course, stay here.
        - target: Vous voulez que j’appelle la police ?
          pronunciation: voo voo-lay kuh zhah-pehl lah poh-lees
          meaning: Do you want me to call the police?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Non, merci.
              pronunciation: nohn, mehr-see
              english: No, thank you.
