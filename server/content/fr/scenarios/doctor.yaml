note: >-
  Say “Bonjour” at reception and to the waiting room, and call the doctor “Docteur”. Bring your passport, insurance details and the boxes of
  any medicines. Expect to pay and claim the money back, so keep every paper. If life is at risk, call 112.
countryNotes:
  - countryCodes: [FR]
    text: >-
      In France, ask for a “feuille de soins” to claim a refund. Out of hours, 15 gives medical advice, and SOS Médecins makes home visits
      in many towns.
  - countryCodes: [BE]
    text: >-
      In Belgium, ask for an “attestation de soins” to claim a refund. At night and at weekends, 1733 reaches the duty doctor in most areas.
  - countryCodes: [CH]
    text: >-
      In Switzerland a walk-in clinic is “une permanence”, and visitors may be asked for a deposit. For an ambulance, call 144.
  - countryCodes: [MC]
    text: >-
      Monaco is outside the European health card scheme, so you need travel insurance. Emergencies go to the Princess Grace Hospital.
sections:
  Reception:
    have-appointment:
      speakerRole: staff
      target: Vous avez rendez-vous ?
      pronunciation: voo zah-vay rahn-day voo
      english: Do you have an appointment?
      responses:
        - target: Oui, à {time}.
          pronunciation: wee, ah {time}
          meaning: Yes, at {time}.
          slots: {time: time}
        - target: Non, mais c’est urgent.
          pronunciation: nohn, meh seh tewr-zhahn
          meaning: No, but it’s urgent.
    date-of-birth:
      speakerRole: staff
      target: Votre nom et votre date de naissance ?
      pronunciation: votr nohn ay votr daht duh neh-sahns
      english: Your name and date of birth?
      responses:
        - target: Tout est sur mon passeport, tenez.
          pronunciation: too teh sewr mohn pahs-por, tuh-nay
          meaning: It’s all on my passport. Here you are.
        - target: Je vous les écris.
          pronunciation: zhuh voo lay zay-kree
          meaning: I’ll write them down.
    book-doctor-appointment:
      intent: book_doctor_appointment
      target: Je voudrais un rendez-vous le plus tôt possible.
      pronunciation: zhuh voo-dreh an rahn-day voo luh plew toh poh-seebl
      english: I’d like an appointment as soon as possible.
      responses:
        - target: J’ai une place à seize heures.
          pronunciation: zhay ewn plahs ah sehz uhr
          meaning: I have a slot at four.
        - target: Rien aujourd’hui. Demain, ça ira ?
          pronunciation: ryan oh-zhoor-dwee, duh-man, sah ee-rah
          meaning: Nothing today. Will tomorrow do?
          answers:
            - target: Oui, très bien.
              pronunciation: wee, treh byan
              english: Yes, that’s fine.
            - target: Non, ça ne peut pas attendre.
              pronunciation: nohn, sah nuh puh pah ah-tahndr
              english: No, it can’t wait.
    ask-english-speaking-doctor:
      intent: ask_english_speaking_doctor
      target: Il y a un médecin qui parle anglais ?
      pronunciation: eel yah an mayd-san kee pahrl ahn-gleh
      english: Is there a doctor who speaks English?
      responses:
        - target: Oui, je vous donne rendez-vous avec elle.
          pronunciation: wee, zhuh voo don rahn-day voo ah-vehk ehl
          meaning: Yes, I’ll book you in with her.
        - target: Non, mais on peut appeler un interprète.
          pronunciation: nohn, meh ohn puh ah-play an nan-tehr-preht
          meaning: No, but we can phone an interpreter.
    ask-female-doctor:
      intent: ask_female_doctor
      target: Je pourrais voir une femme médecin ?
      pronunciation: zhuh poo-reh vwahr ewn fahm mayd-san
      english: Could I see a female doctor?
      responses:
        - target: Oui, mais il faudra attendre.
          pronunciation: wee, meh eel foh-drah ah-tahndr
          meaning: Yes, but you’ll have to wait.
        - target: Il n’y en a pas aujourd’hui.
          pronunciation: eel nyahn nah pah oh-zhoor-dwee
          meaning: There isn’t one today.
    ask-doctor-visit:
      intent: ask_doctor_visit
      target: Un médecin peut venir à mon hôtel ?
      pronunciation: an mayd-san puh vuh-neer ah mohn noh-tehl
      english: Can a doctor come to my hotel?
      responses:
        - target: Oui, à quelle adresse ?
          pronunciation: wee, ah kehl ah-drehs
          meaning: Yes, at what address?
          answers:
            - target: À {address}.
              pronunciation: ah {address}
              english: At {address}.
              slots: {address: address}
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
        - target: Non, il faut venir au cabinet.
          pronunciation: nohn, eel foh vuh-neer oh kah-bee-neh
          meaning: No, you have to come to the surgery.
    state-urgent-case:
      intent: state_urgent_case
      target: C’est urgent.
      pronunciation: seh tewr-zhahn
      english: It’s urgent.
      responses:
        - target: Je préviens le médecin tout de suite.
          pronunciation: zhuh pray-vyan luh mayd-san toot sweet
          meaning: I’ll tell the doctor right away.
        - target: Alors allez aux urgences.
          pronunciation: ah-lor ah-lay oh zewr-zhahns
          meaning: Then go to A&E.
    present-health-insurance:
      intent: present_health_insurance
      target: Voici les papiers de mon assurance maladie.
      pronunciation: vwah-see lay pah-pyay duh mohn nah-sew-rahns mah-lah-dee
      english: Here are my health insurance details.
      responses:
        - target: Merci, j’en fais une copie.
          pronunciation: mehr-see, zhahn feh ewn koh-pee
          meaning: Thank you, I’ll make a copy.
        - target: Il faudra payer, puis vous faire rembourser.
          pronunciation: eel foh-drah pay-yay, pwee voo fehr rahn-boor-say
          meaning: You’ll have to pay and then claim it back.
    ask-consultation-cost:
      intent: ask_consultation_cost
      target: Combien coûte la consultation ?
      pronunciation: kohn-byan koot lah kohn-sewl-tah-syohn
      english: How much is the consultation?
      responses:
        - target: Je vous écris le tarif.
          pronunciation: zhuh voo zay-kree luh tah-reef
          meaning: I’ll write down the fee.
        - target: Ça dépend des examens.
          pronunciation: sah day-pahn day zehg-zah-man
          meaning: It depends on the tests.
  Symptoms:
    what-brings-you:
      speakerRole: staff
      target: Qu’est-ce qui vous amène ?
      pronunciation: kehs kee voo zah-mehn
      english: What brings you in?
      responses:
        - target: J’ai mal {part}.
          pronunciation: zhay mahl {part}
          meaning: '{part} hurts.'
          slots: {part: body_part}
        - target: J’ai {symptom}.
          pronunciation: zhay {symptom}
          meaning: I have {symptom}.
          slots: {symptom: symptom}
    report-unwell:
      intent: report_unwell
      target: Je ne me sens pas bien.
      pronunciation: zhuh nuh muh sahn pah byan
      english: I feel unwell.
      responses:
        - target: Depuis quand ?
          pronunciation: duh-pwee kahn
          meaning: How long have you felt like this?
          answers:
            - target: Depuis {elapsed}.
              pronunciation: duh-pwee {elapsed}
              english: For {elapsed}.
              slots: {elapsed: elapsed}
            - target: Depuis ce matin.
              pronunciation: duh-pwee suh mah-tan
              english: Since this morning.
        - target: Allongez-vous ici.
          pronunciation: ah-lohn-zhay voo ee-see
          meaning: Lie down here.
    report-pain-here:
      intent: report_pain_here
      target: J’ai mal ici.
      pronunciation: zhay mahl ee-see
      english: It hurts here.
      responses:
        - target: Ça fait mal quand j’appuie ?
          pronunciation: sah feh mahl kahn zhah-pwee
          meaning: Does it hurt when I press?
          answers:
            - target: Oui, très mal.
              pronunciation: wee, treh mahl
              english: Yes, a lot.
            - target: Oui, un peu.
              pronunciation: wee, an puh
              english: Yes, a little.
            - target: Non, pas du tout.
              pronunciation: nohn, pah dew too
              english: No, not at all.
        - target: Sur dix, vous avez mal à combien ?
          pronunciation: sewr dees, voo zah-vay mahl ah kohn-byan
          meaning: Out of ten, how bad is the pain?
          answers:
            - target: Deux ou trois.
              pronunciation: duh oo trwah
              english: Two or three.
            - target: Cinq ou six.
              pronunciation: sank oo sees
              english: Five or six.
            - target: Huit ou plus.
              pronunciation: weet oo plews
              english: Eight or more.
    report-body-part-pain:
      intent: report_body_part_pain
      target: J’ai mal {part}.
      pronunciation: zhay mahl {part}
      english: '{part} hurts.'
      slots: {part: body_part}
      responses:
        - target: La douleur est continue ?
          pronunciation: lah doo-luhr eh kohn-tee-new
          meaning: Is the pain constant?
          answers:
            - target: Oui, tout le temps.
              pronunciation: wee, too luh tahn
              english: Yes, all the time.
            - target: Non, ça va et ça vient.
              pronunciation: nohn, sah vah ay sah vyan
              english: No, it comes and goes.
        - target: Je vais vous examiner.
          pronunciation: zhuh veh voo zehg-zah-mee-nay
          meaning: I’m going to examine you.
    report-symptom:
      intent: report_symptom
      target: J’ai {symptom}.
      pronunciation: zhay {symptom}
      english: I have {symptom}.
      slots: {symptom: symptom}
      responses:
        - target: Depuis combien de temps ?
          pronunciation: duh-pwee kohn-byan duh tahn
          meaning: For how long?
          answers:
            - target: Depuis {elapsed}.
              pronunciation: duh-pwee {elapsed}
              english: For {elapsed}.
              slots: {elapsed: elapsed}
            - target: Depuis ce matin.
              pronunciation: duh-pwee suh mah-tan
              english: Since this morning.
        - target: Vous avez pris quelque chose ?
          pronunciation: voo zah-vay pree kehl-kuh shohz
          meaning: Have you taken anything?
          answers:
            - target: Oui, {medicine}.
              pronunciation: wee, {medicine}
              english: Yes, {medicine}.
              slots: {medicine: some_medicine=paracetamol}
            - target: Non, rien.
              pronunciation: nohn, ryan
              english: No, nothing.
    state-symptom-duration:
      intent: state_symptom_duration
      target: Ça dure depuis {elapsed}.
      pronunciation: sah dewr duh-pwee {elapsed}
      english: I’ve had it for {elapsed}.
      slots: {elapsed: elapsed}
      responses:
        - target: Ça s’aggrave ?
          pronunciation: sah sah-grahv
          meaning: Is it getting worse?
          answers:
            - target: Oui, c’est pire.
              pronunciation: wee, seh peer
              english: Yes, it’s worse.
            - target: Non, c’est pareil.
              pronunciation: nohn, seh pah-rehy
              english: No, it’s the same.
        - target: Vous avez bien fait de venir.
          pronunciation: voo zah-vay byan feh duh vuh-neer
          meaning: You were right to come.
    report-vomiting:
      intent: report_vomiting
      target: Je n’arrête pas de vomir.
      pronunciation: zhuh nah-reht pah duh voh-meer
      english: I keep vomiting.
      responses:
        - target: Vous arrivez à boire ?
          pronunciation: voo zah-ree-vay ah bwahr
          meaning: Can you keep fluids down?
          answers:
            - target: Oui, un peu.
              pronunciation: wee, an puh
              english: Yes, a little.
            - target: Non, je ne garde rien.
              pronunciation: nohn, zhuh nuh gahrd ryan
              english: No, I can’t keep anything down.
        - target: Il faut vous réhydrater.
          pronunciation: eel foh voo ray-ee-drah-tay
          meaning: You need rehydrating.
    report-dizziness:
      intent: report_dizziness
      target: J’ai la tête qui tourne.
      pronunciation: zhay lah teht kee toorn
      english: I feel dizzy.
      responses:
        - target: Vous avez perdu connaissance ?
          pronunciation: voo zah-vay pehr-dew koh-neh-sahns
          meaning: Did you pass out?
          answers:
            - target: Oui, j’ai perdu connaissance.
              pronunciation: wee, zhay pehr-dew koh-neh-sahns
              english: Yes, I passed out.
            - target: Non, à aucun moment.
              pronunciation: nohn, ah oh-kan moh-mahn
              english: No, not at any point.
        - target: Asseyez-vous, je prends votre tension.
          pronunciation: ah-say-yay voo, zhuh prahn votr tahn-syohn
          meaning: Sit down, I’ll take your blood pressure.
    report-heatstroke:
      intent: report_heatstroke
      target: Je crois que c’est un coup de chaleur.
      pronunciation: zhuh krwah kuh seh tan koo duh shah-luhr
      english: I think it’s heatstroke.
      responses:
        - target: Il faut faire baisser la température tout de suite.
          pronunciation: eel foh fehr beh-say lah tahn-pay-rah-tewr toot sweet
          meaning: We must bring the temperature down at once.
        - target: J’appelle une ambulance.
          pronunciation: zhah-pehl ewn ahn-bew-lahns
          meaning: I’m calling an ambulance.
    report-baby-not-drinking:
      intent: report_baby_not_drinking
      target: Mon bébé est malade et refuse de boire.
      pronunciation: mohn bay-bay eh mah-lahd ay ruh-fewz duh bwahr
      english: My baby is ill and won’t drink.
      responses:
        - target: Ses couches sont mouillées ?
          pronunciation: say koosh sohn moo-yay
          meaning: Are the nappies wet?
          answers:
            - target: Oui, comme d’habitude.
              pronunciation: wee, kom dah-bee-tewd
              english: Yes, as usual.
            - target: Non, elles restent sèches.
              pronunciation: nohn, ehl rehst sehsh
              english: No, they’re staying dry.
        - target: Il faut l’examiner tout de suite.
          pronunciation: eel foh lehg-zah-mee-nay toot sweet
          meaning: We need to examine your baby right away.
    report-panic-attack:
      intent: report_panic_attack
      target: Je fais une crise de panique.
      pronunciation: zhuh feh ewn kreez duh pah-neek
      english: I’m having a panic attack.
      responses:
        - target: Respirez lentement, je reste avec vous.
          pronunciation: rehs-pee-ray lahnt-mahn, zhuh rehst ah-vehk voo
          meaning: Breathe slowly. I’ll stay with you.
        - target: Ça vous est déjà arrivé ?
          pronunciation: sah voo zeh day-zhah ah-ree-vay
          meaning: Has it happened before?
          answers:
            - target: Oui, plusieurs fois.
              pronunciation: wee, plew-zyuhr fwah
              english: Yes, several times.
            - target: Non, jamais.
              pronunciation: nohn, zhah-meh
              english: No, never.
  Injuries:
    report-possible-fracture:
      intent: report_possible_fracture
      target: Je crois que c’est cassé.
      pronunciation: zhuh krwah kuh seh kah-say
      english: I think it’s broken.
      responses:
        - target: On va faire une radio.
          pronunciation: ohn vah fehr ewn rah-dyoh
          meaning: We’ll do an X-ray.
        - target: Vous arrivez à le bouger ?
          pronunciation: voo zah-ree-vay ah luh boo-zhay
          meaning: Can you move it?
          answers:
            - target: Oui, un peu.
              pronunciation: wee, an puh
              english: Yes, a little.
            - target: Non, pas du tout.
              pronunciation: nohn, pah dew too
              english: No, not at all.
    report-twisted-ankle:
      intent: report_twisted_ankle
      target: Je me suis tordu la cheville.
      pronunciation: zhuh muh swee tor-dew lah shuh-veey
      english: I’ve twisted my ankle.
      responses:
        - target: Vous pouvez marcher ?
          pronunciation: voo poo-vay mahr-shay
          meaning: Can you walk?
          answers:
            - target: Oui, mais ça fait mal.
              pronunciation: wee, meh sah feh mahl
              english: Yes, but it hurts.
            - target: Non, pas du tout.
              pronunciation: nohn, pah dew too
              english: No, not at all.
        - target: C’est une entorse, il faut une attelle.
          pronunciation: seh tewn ahn-tors, eel foh ewn ah-tehl
          meaning: It’s a sprain. You need a brace.
    report-head-injury:
      intent: report_head_injury
      target: Je me suis cogné la tête.
      pronunciation: zhuh muh swee koh-nyay lah teht
      english: I hit my head.
      responses:
        - target: Vous avez vomi ou perdu connaissance ?
          pronunciation: voo zah-vay voh-mee oo pehr-dew koh-neh-sahns
          meaning: Have you vomited or passed out?
          answers:
            - target: J’ai vomi.
              pronunciation: zhay voh-mee
              english: I vomited.
            - target: J’ai perdu connaissance.
              pronunciation: zhay pehr-dew koh-neh-sahns
              english: I passed out.
            - target: Ni l’un ni l’autre.
              pronunciation: nee lan nee lohtr
              english: Neither.
        - target: Il faut faire un scanner.
          pronunciation: eel foh fehr an skah-nehr
          meaning: You need a CT scan.
    report-cut:
      intent: report_cut
      target: Je me suis coupé.
      pronunciation: zhuh muh swee koo-pay
      feminineForm:
        target: Je me suis coupée.
        pronunciation: zhuh muh swee koo-pay
      english: I’ve cut myself.
      responses:
        - target: Il faut des points de suture.
          pronunciation: eel foh day pwan duh sew-tewr
          meaning: You need stitches.
        - target: Votre vaccin contre le tétanos est à jour ?
          pronunciation: votr vahk-san kohntr luh tay-tah-nohs eh tah zhoor
          meaning: Is your tetanus jab up to date?
          answers:
            - target: Oui, il est à jour.
              pronunciation: wee, eel eh tah zhoor
              english: Yes, it’s up to date.
            - target: Non, il n’est pas à jour.
              pronunciation: nohn, eel neh pah zah zhoor
              english: No, it isn’t up to date.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
    report-burn:
      intent: report_burn
      target: Je me suis brûlé.
      pronunciation: zhuh muh swee brew-lay
      feminineForm:
        target: Je me suis brûlée.
        pronunciation: zhuh muh swee brew-lay
      english: I’ve burnt myself.
      responses:
        - target: Avec quoi ?
          pronunciation: ah-vehk kwah
          meaning: With what?
          answers:
            - target: De l’eau bouillante.
              pronunciation: duh loh boo-yahnt
              english: Boiling water.
            - target: Une flamme.
              pronunciation: ewn flahm
              english: A flame.
            - target: Un objet brûlant.
              pronunciation: an nob-zheh brew-lahn
              english: Something very hot.
        - target: Je vais vous faire un pansement.
          pronunciation: zhuh veh voo fehr an pahns-mahn
          meaning: I’ll put a dressing on it.
    report-dog-bite:
      intent: report_dog_bite
      target: Je me suis fait mordre par un chien.
      pronunciation: zhuh muh swee feh mordr pahr an shyan
      english: I’ve been bitten by a dog.
      responses:
        - target: Vous connaissez le propriétaire ?
          pronunciation: voo koh-neh-say luh proh-pree-yay-tehr
          meaning: Do you know the owner?
          answers:
            - target: Oui, j’ai son numéro.
              pronunciation: wee, zhay sohn new-may-roh
              english: Yes, I have their number.
            - target: Non, je ne le connais pas.
              pronunciation: nohn, zhuh nuh luh koh-neh pah
              english: No, I don’t know them.
        - target: Je vais nettoyer la plaie.
          pronunciation: zhuh veh neh-twah-yay lah pleh
          meaning: I’m going to clean the wound.
    report-tick-bite:
      intent: report_tick_bite
      target: Je me suis fait piquer par une tique.
      pronunciation: zhuh muh swee feh pee-kay pahr ewn teek
      english: I’ve been bitten by a tick.
      responses:
        - target: Elle est encore là ?
          pronunciation: ehl eh tahn-kor lah
          meaning: Is it still there?
          answers:
            - target: Oui, ici.
              pronunciation: wee, ee-see
              english: Yes, here.
            - target: Non, je l’ai enlevée.
              pronunciation: nohn, zhuh lay ahnl-vay
              english: No, I removed it.
        - target: Consultez si une rougeur s’étend ou si vous avez de la fièvre.
          pronunciation: kohn-sewl-tay see ewn roo-zhuhr say-tahn oo see voo zah-vay duh lah fyehvr
          meaning: See a doctor if a red patch spreads or you get a fever.
  My health:
    any-treatment:
      speakerRole: staff
      target: Vous suivez un traitement ?
      pronunciation: voo swee-vay an treht-mahn
      english: Are you on any medication?
      responses:
        - target: Oui, je prends {medicine}.
          pronunciation: wee, zhuh prahn {medicine}
          meaning: Yes, I take {medicine}.
          slots: {medicine: some_medicine=metformin}
        - target: Non, aucun.
          pronunciation: nohn, oh-kan
          meaning: No, none.
    state-condition:
      intent: state_condition
      target: Je dois vous signaler que {condition}.
      pronunciation: zhuh dwah voo see-nyah-lay kuh {condition}
      english: You should know that {condition}.
      slots: {condition: condition}
      responses:
        - target: Je le note dans votre dossier.
          pronunciation: zhuh luh not dahn votr doh-syay
          meaning: I’ll put it in your notes.
        - target: Vous prenez un traitement ?
          pronunciation: voo pruh-nay an treht-mahn
          meaning: Do you take any medication?
          answers:
            - target: Oui, voici la liste.
              pronunciation: wee, vwah-see lah leest
              english: Yes, here’s the list.
            - target: Non, aucun.
              pronunciation: nohn, oh-kan
              english: No, none.
    state-pregnancy:
      intent: state_pregnancy
      target: Je suis enceinte de {weeks}.
      pronunciation: zhuh swee zahn-sant duh {weeks}
      english: I’m {weeks} pregnant.
      slots: {weeks: pregnancy_weeks}
      responses:
        - target: Vous avez des saignements ou des douleurs ?
          pronunciation: voo zah-vay day seh-nyuh-mahn oo day doo-luhr
          meaning: Do you have any bleeding or pain?
          answers:
            - target: Oui, des saignements.
              pronunciation: wee, day seh-nyuh-mahn
              english: Yes, bleeding.
            - target: Oui, des douleurs.
              pronunciation: wee, day doo-luhr
              english: Yes, pain.
            - target: Ni l’un ni l’autre.
              pronunciation: nee lan nee lohtr
              english: Neither.
        - target: J’en tiens compte pour le traitement.
          pronunciation: zhahn tyan kohnt poor luh treht-mahn
          meaning: I’ll allow for that in the treatment.
    state-regular-medicine:
      intent: state_regular_medicine
      target: Tous les jours, je prends {medicine}.
      pronunciation: too lay zhoor, zhuh prahn {medicine}
      english: Every day I take {medicine}.
      slots: {medicine: some_medicine=metformin}
      responses:
        - target: À quelle dose ?
          pronunciation: ah kehl dohz
          meaning: At what dose?
          answers:
            - target: C’est écrit sur la boîte.
              pronunciation: seh tay-kree sewr lah bwaht
              english: It’s written on the box.
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
        - target: Je vérifie les interactions.
          pronunciation: zhuh vay-ree-fee lay zan-tehr-ahk-syohn
          meaning: I’ll check for interactions.
    state-medicine-allergy:
      intent: state_medicine_allergy
      target: Je suis allergique {medicine}.
      pronunciation: zhuh swee zah-lehr-zheek {medicine}
      english: I’m allergic to {medicine}.
      slots: {medicine: to_medicine}
      responses:
        - target: Quelle réaction avez-vous eue ?
          pronunciation: kehl ray-ahk-syohn ah-vay voo ew
          meaning: What reaction did you have?
          answers:
            - target: Une éruption cutanée.
              pronunciation: ewn ay-rewp-syohn kew-tah-nay
              english: A rash.
            - target: Un gonflement et du mal à respirer.
              pronunciation: an gohn-fluh-mahn ay dew mahl ah rehs-pee-ray
              english: Swelling and trouble breathing.
            - target: Un choc anaphylactique.
              pronunciation: an shok ah-nah-fee-lahk-teek
              english: Anaphylactic shock.
        - target: C’est noté, on ne vous en donnera pas.
          pronunciation: seh noh-tay, ohn nuh voo zahn don-rah pah
          meaning: Noted. We won’t give you any.
    state-no-allergies:
      intent: state_no_allergies
      target: Je n’ai pas d’allergie connue.
      pronunciation: zhuh nay pah dah-lehr-zhee koh-new
      english: I have no allergies that I know of.
      responses:
        - target: Très bien, je le note.
          pronunciation: treh byan, zhuh luh not
          meaning: Very good, I’ll note that.
        - target: Prévenez-nous en cas de réaction.
          pronunciation: prayv-nay noo ahn kah duh ray-ahk-syohn
          meaning: Tell us if you have a reaction.
  The examination:
    breathe-deeply:
      speakerRole: staff
      target: Respirez bien fort, la bouche ouverte.
      pronunciation: rehs-pee-ray byan for, lah boosh oo-vehrt
      english: Breathe deeply, with your mouth open.
      responses:
        - target: Comme ça ?
          pronunciation: kom sah
          meaning: Like this?
        - target: Ça me fait mal quand je respire.
          pronunciation: sah muh feh mahl kahn zhuh rehs-peer
          meaning: It hurts when I breathe.
    ask-condition-serious:
      intent: ask_condition_serious
      target: C’est grave ?
      pronunciation: seh grahv
      english: Is it serious?
      responses:
        - target: Non, rassurez-vous.
          pronunciation: nohn, rah-sew-ray voo
          meaning: No, don’t worry.
        - target: Il faut des examens pour le savoir.
          pronunciation: eel foh day zehg-zah-man poor luh sah-vwahr
          meaning: We need tests to find out.
    ask-contagious:
      intent: ask_contagious
      target: C’est contagieux ?
      pronunciation: seh kohn-tah-zhyuh
      english: Is it contagious?
      responses:
        - target: Oui, évitez les contacts.
          pronunciation: wee, ay-vee-tay lay kohn-tahkt
          meaning: Yes, avoid contact with others.
        - target: Non, pas du tout.
          pronunciation: nohn, pah dew too
          meaning: No, not at all.
    ask-hospital-needed:
      intent: ask_hospital_needed
      target: Je dois aller à l’hôpital ?
      pronunciation: zhuh dwah ah-lay ah loh-pee-tahl
      english: Do I need to go to hospital?
      responses:
        - target: Oui, tout de suite.
          pronunciation: wee, toot sweet
          meaning: Yes, straight away.
        - target: Non, sauf si ça s’aggrave.
          pronunciation: nohn, sohf see sah sah-grahv
          meaning: No, unless it gets worse.
    ask-fit-to-fly:
      intent: ask_fit_to_fly
      target: Je peux prendre l’avion sans risque ?
      pronunciation: zhuh puh prahndr lah-vyohn sahn reesk
      english: Is it safe for me to fly?
      responses:
        - target: Oui, vous pouvez voyager.
          pronunciation: wee, voo poo-vay vwah-yah-zhay
          meaning: Yes, you can travel.
        - target: Non, pas pour le moment.
          pronunciation: nohn, pah poor luh moh-mahn
          meaning: No, not for now.
    ask-new-prescription:
      intent: ask_new_prescription
      target: Vous pouvez me prescrire {medicine} ?
      pronunciation: voo poo-vay muh prehs-kreer {medicine}
      english: Could you write me a prescription for {medicine}?
      slots: {medicine: needed_medicine=insulin}
      responses:
        - target: Vous avez votre ancienne ordonnance ?
          pronunciation: voo zah-vay votr ahn-syehn or-doh-nahns
          meaning: Do you have your old prescription?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas sur moi.
              pronunciation: nohn, pah sewr mwah
              english: No, not on me.
        - target: Je dois d’abord vous examiner.
          pronunciation: zhuh dwah dah-bor voo zehg-zah-mee-nay
          meaning: I need to examine you first.
    ask-contact-family:
      intent: ask_contact_family
      target: Appelez ma famille, s’il vous plaît.
      pronunciation: ah-play mah fah-meey, seel voo pleh
      english: Please call my family.
      responses:
        - target: À quel numéro ?
          pronunciation: ah kehl new-may-roh
          meaning: On what number?
          answers:
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
            - target: Il est dans mon téléphone.
              pronunciation: eel eh dahn mohn tay-lay-fon
              english: It’s in my phone.
        - target: C’est déjà fait.
          pronunciation: seh day-zhah feh
          meaning: We already have.
    ask-insurance-papers:
      intent: ask_insurance_papers
      target: Il me faut un compte rendu et une facture pour mon assurance.
      pronunciation: eel muh foh an kohnt rahn-dew ay ewn fahk-tewr poor mohn nah-sew-rahns
      english: I need a report and an invoice for my insurance.
      responses:
        - countryCodes: [FR, MC]
          target: Voici le compte rendu et la feuille de soins.
          pronunciation: vwah-see luh kohnt rahn-dew ay lah fuhy duh swan
          meaning: Here are the report and the treatment form.
        - countryCodes: [BE]
          target: Voici le rapport et l’attestation de soins.
          pronunciation: vwah-see luh rah-por ay lah-tehs-tah-syohn duh swan
          meaning: Here are the report and the treatment certificate.
        - countryCodes: [CH]
          target: Voici le rapport et la facture acquittée.
          pronunciation: vwah-see luh rah-por ay lah fahk-tewr ah-kee-tay
          meaning: Here are the report and the paid invoice.
        - target: Demandez-les au secrétariat.
          pronunciation: duh-mahn-day lay oh suh-kray-tah-ryah
          meaning: Ask for them at reception.
  Dentist:
    need-dentist:
      intent: need_dentist
      target: J’ai besoin d’un dentiste, j’ai très mal aux dents.
      pronunciation: zhay buh-zwan dan dahn-teest, zhay treh mahl oh dahn
      english: I need a dentist. I have bad toothache.
      responses:
        - target: Venez, on vous prend entre deux patients.
          pronunciation: vuh-nay, ohn voo prahn ahntr duh pah-syahn
          meaning: Come in, we’ll fit you in between patients.
        - target: Appelez le dentiste de garde.
          pronunciation: ah-play luh dahn-teest duh gahrd
          meaning: Call the emergency dentist.
    report-broken-tooth:
      intent: report_broken_tooth
      target: Je me suis cassé une dent.
      pronunciation: zhuh muh swee kah-say ewn dahn
      english: I’ve broken a tooth.
      responses:
        - target: Vous avez gardé le morceau ?
          pronunciation: voo zah-vay gahr-day luh mor-soh
          meaning: Did you keep the piece?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, je ne l’ai pas.
              pronunciation: nohn, zhuh nuh lay pah
              english: No, I haven’t got it.
        - target: Ouvrez grand la bouche.
          pronunciation: oo-vray grahn lah boosh
          meaning: Open wide.
    report-lost-filling:
      intent: report_lost_filling
      target: J’ai perdu un plombage.
      pronunciation: zhay pehr-dew an plohn-bahzh
      english: A filling has come out.
      responses:
        - target: Je vous mets un pansement provisoire.
          pronunciation: zhuh voo meh an pahns-mahn proh-vee-zwahr
          meaning: I’ll put in a temporary filling.
        - target: C’est sensible au froid ?
          pronunciation: seh sahn-seebl oh frwah
          meaning: Is it sensitive to cold?
          answers:
            - target: Oui, très.
              pronunciation: wee, treh
              english: Yes, very.
            - target: Non, pas du tout.
              pronunciation: nohn, pah dew too
              english: No, not at all.
  In hospital:
    ask-accompany-patient:
      intent: ask_accompany_patient
      target: Je peux accompagner cette personne ?
      pronunciation: zhuh puh ah-kohn-pah-nyay seht pehr-son
      english: Can I come with the patient?
      responses:
        - target: Oui, venez avec nous.
          pronunciation: wee, vuh-nay ah-vehk noo
          meaning: Yes, come with us.
        - target: Non, ce n’est pas possible.
          pronunciation: nohn, suh neh pah poh-seebl
          meaning: No, that isn’t possible.
    ask-find-patient:
      intent: ask_find_patient
      target: Je cherche un membre de ma famille qui a été amené ici.
      pronunciation: zhuh shehrsh an mahnbr duh mah fah-meey kee ah ay-tay ahm-nay ee-see
      english: I’m looking for a relative who was brought here.
      responses:
        - target: Quel est son nom de famille ?
          pronunciation: kehl eh sohn nohn duh fah-meey
          meaning: What’s their surname?
          answers:
            - target: Son nom de famille est {name}.
              pronunciation: sohn nohn duh fah-meey eh {name}
              english: Their surname is {name}.
              slots: {name: surname}
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
        - target: Demandez à l’accueil des urgences.
          pronunciation: duh-mahn-day ah lah-kuhy day zewr-zhahns
          meaning: Ask at the A&E reception.
    ask-discharge-time:
      intent: ask_discharge_time
      target: Quand est-ce que je pourrai sortir de l’hôpital ?
      pronunciation: kahn tehs kuh zhuh poo-ray sor-teer duh loh-pee-tahl
      english: When can I leave the hospital?
      responses:
        - target: Demain, si tout va bien.
          pronunciation: duh-man, see too vah byan
          meaning: Tomorrow, if all goes well.
        - target: On attend les résultats.
          pronunciation: ohn nah-tahn lay ray-zewl-tah
          meaning: We’re waiting for the results.
  Pets:
    need-vet:
      intent: need_vet
      target: Mon animal est malade. Où est-ce que je peux trouver un vétérinaire ?
      pronunciation: mohn nah-nee-mahl eh mah-lahd, oo ehs kuh zhuh puh troo-vay an vay-tay-ree-nehr
      english: My pet is ill. Where can I find a vet?
      responses:
        - target: Il y en a un tout près.
          pronunciation: eel yahn nah an too preh
          meaning: There’s one very near here.
        - target: Appelez le vétérinaire de garde.
          pronunciation: ah-play luh vay-tay-ree-nehr duh gahrd
          meaning: Call the out-of-hours vet.
