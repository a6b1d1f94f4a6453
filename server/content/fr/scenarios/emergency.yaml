note: >-
  Call 112 in France, Belgium, Switzerland or Monaco. In France you can also dial 15 for an ambulance, 17 for the
  police and 18 for the fire brigade, or text 114 if you cannot speak or hear. Say where you are first, and stay
  on the line until you are told to hang up.
sections:
  Getting help:
    help:
      target: Au secours !
      pronunciation: oh suh-koor
      english: Help!
      responses:
        - target: Qu’est-ce qui se passe ?
          pronunciation: kehs kee suh pahs
          meaning: What’s happening?
        - target: J’arrive !
          pronunciation: zhah-reev
          meaning: I’m coming!
    ambulance:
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
    fire:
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
        - target: Mettez-vous en sécurité.
          pronunciation: meh-tay voo ahn say-kew-ree-tay
          meaning: Get to a safe place.
  Medical:
    not-breathing:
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
    chest:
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
    breathe:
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
    anaphylaxis:
      target: C’est une réaction allergique grave.
      pronunciation: seh tewn ray-ahk-syohn ah-lehr-zheek grahv
      english: This is a severe allergic reaction.
      responses:
        - target: Il y a un stylo d’adrénaline ?
          pronunciation: eel yah an stee-loh dah-dray-nah-leen
          meaning: Is there an adrenaline pen?
        - target: J’appelle une ambulance.
          pronunciation: zhah-pehl ewn ahn-bew-lahns
          meaning: I’m calling an ambulance.
    adrenaline:
      target: Mon stylo d’adrénaline est dans mon sac.
      pronunciation: mohn stee-loh dah-dray-nah-leen eh dahn mohn sahk
      english: My adrenaline pen is in my bag.
      responses:
        - target: Je l’ai. Dans la cuisse ?
          pronunciation: zhuh lay, dahn lah kwees
          meaning: I’ve got it. In the thigh?
        - target: Quelle poche ?
          pronunciation: kehl posh
          meaning: Which pocket?
    stroke:
      target: Je crois que c’est une attaque cérébrale.
      pronunciation: zhuh krwah kuh seh tewn ah-tahk say-ray-brahl
      english: I think it’s a stroke.
      responses:
        - target: Ça a commencé à quelle heure ?
          pronunciation: sah ah koh-mahn-say ah kehl uhr
          meaning: What time did it start?
        - target: Ne lui donnez rien à boire.
          pronunciation: nuh lwee doh-nay ryan nah bwahr
          meaning: Don’t give them anything to drink.
    bleeding:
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
    diabetic:
      target: Je suis diabétique, il me faut du sucre.
      pronunciation: zhuh swee dyah-bay-teek, eel muh foh dew sewkr
      english: I’m diabetic and I need sugar.
      responses:
        - target: Buvez ce jus.
          pronunciation: bew-vay suh zhew
          meaning: Drink this juice.
        - target: Asseyez-vous, j’en apporte.
          pronunciation: ah-say-yay voo, zhahn nah-port
          meaning: Sit down, I’ll bring some.
    hospital:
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
    pain:
      speakerRole: staff
      target: Où avez-vous mal ?
      pronunciation: oo ah-vay voo mahl
      english: Where does it hurt?
      responses:
        - target: Au ventre.
          pronunciation: oh vahntr
          meaning: My stomach.
        - target: À la tête et au cou.
          pronunciation: ah lah teht ay oh koo
          meaning: My head and neck.
        - target: Ici, je ne peux pas bouger.
          pronunciation: ee-see, zhuh nuh puh pah boo-zhay
          meaning: Here, I can’t move.
  Police:
    child:
      target: J’ai perdu mon enfant.
      pronunciation: zhay pehr-dew mohn nahn-fahn
      english: I’ve lost my child.
      responses:
        - target: Vous avez une photo ?
          pronunciation: voo zah-vay ewn foh-toh
          meaning: Do you have a photo?
        - target: Quel âge, quels vêtements ?
          pronunciation: kehl ahzh, kehl veht-mahn
          meaning: What age, and what clothes?
    stolen:
      target: On m’a volé mon portefeuille.
      pronunciation: ohn mah voh-lay mohn por-tuh-fuhy
      english: My wallet has been stolen.
      responses:
        - target: Où et quand ?
          pronunciation: oo ay kahn
          meaning: Where and when?
        - target: Faites bloquer vos cartes.
          pronunciation: feht bloh-kay voh kahrt
          meaning: Get your cards blocked.
    attacked:
      target: On m’a agressé.
      pronunciation: ohn mah ah-greh-say
      english: I’ve been attacked.
      responses:
        - target: Vous êtes en sécurité ici.
          pronunciation: voo zeht ahn say-kew-ree-tay ee-see
          meaning: You’re safe here.
        - target: Vous avez besoin d’un médecin ?
          pronunciation: voo zah-vay buh-zwan dan mayd-san
          meaning: Do you need a doctor?
      feminineForm:
        target: On m’a agressée.
        pronunciation: ohn mah ah-greh-say
    followed:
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
      target: J’ai perdu mon passeport.
      pronunciation: zhay pehr-dew mohn pahs-por
      english: I’ve lost my passport.
      responses:
        - target: Contactez votre consulat.
          pronunciation: kohn-tahk-tay votr kohn-sew-lah
          meaning: Contact your consulate.
        - target: Vous en avez une copie ?
          pronunciation: voo zahn nah-vay ewn koh-pee
          meaning: Do you have a copy?
    phone:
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
