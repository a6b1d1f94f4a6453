note: >-
  Look for the green cross, say “Bonjour”, and wait behind the line for privacy. Even simple painkillers are usually kept behind the
  counter, and the pharmacist will ask questions before advising you. Give the ingredient’s name rather than a British brand. Out of hours,
  the duty pharmacy is posted on the door.
countryNotes:
  - countryCodes: [FR]
    text: >-
      Visitors pay in full and claim later, so ask for a “feuille de soins” with prescribed medicine.
sections:
  At the counter:
    help:
      speakerRole: staff
      target: Qu’est-ce qui vous arrive ?
      pronunciation: kehs kee voo zah-reev
      english: What’s the trouble?
      responses:
        - target: Je ne me sens pas bien.
          pronunciation: zhuh nuh muh sahn pah byan
          meaning: I don’t feel well.
        - target: J’ai mal {part}.
          pronunciation: zhay mahl {part}
          meaning: '{part} hurts.'
          slots: {part: body_part}
    for-whom:
      speakerRole: staff
      target: C’est pour vous ?
      pronunciation: seh poor voo
      english: Is it for you?
      responses:
        - target: Oui, c’est pour moi.
          pronunciation: wee, seh poor mwah
          meaning: Yes, it’s for me.
        - target: Non, pour mon enfant.
          pronunciation: nohn, poor mohn nahn-fahn
          meaning: No, for my child.
    prescription:
      speakerRole: staff
      target: Vous avez une ordonnance ?
      pronunciation: voo zah-vay ewn or-doh-nahns
      english: Do you have a prescription?
      responses:
        - target: Oui, de mon médecin.
          pronunciation: wee, duh mohn mayd-san
          meaning: Yes, from my doctor.
        - target: Non, il en faut une ?
          pronunciation: nohn, eel ahn foh ewn
          meaning: No, do I need one?
    private:
      intent: ask_private_word
      target: Je peux vous parler en privé ?
      pronunciation: zhuh puh voo pahr-lay ahn pree-vay
      english: Can I speak to you in private?
      responses:
        - target: Bien sûr, venez derrière.
          pronunciation: byan sewr, vuh-nay deh-ryehr
          meaning: Of course, come through to the back.
        - target: Je termine et je suis à vous.
          pronunciation: zhuh tehr-meen ay zhuh swee zah voo
          meaning: I’ll finish this and be with you.
  Colds and pain:
    headache:
      target: J’ai très mal à la tête.
      pronunciation: zhay treh mahl ah lah teht
      english: I have a bad headache.
      responses:
        - target: C’est venu d’un coup ?
          pronunciation: seh vuh-new dan koo
          meaning: Did it come on suddenly?
          answers:
            - target: Oui, d’un coup.
              pronunciation: wee, dan koo
              english: Yes, suddenly.
            - target: Non, petit à petit.
              pronunciation: nohn, puh-tee tah puh-tee
              english: No, gradually.
        - target: Vous avez déjà pris quelque chose ?
          pronunciation: voo zah-vay day-zhah pree kehl-kuh shohz
          meaning: Have you taken anything yet?
          answers:
            - target: Oui, {medicine}.
              pronunciation: wee, {medicine}
              english: Yes, {medicine}.
              slots: {medicine: some_medicine=paracetamol}
            - target: Non, rien.
              pronunciation: nohn, ryan
              english: No, nothing.
    throat:
      intent: report_sore_throat
      target: J’ai mal à la gorge.
      pronunciation: zhay mahl ah lah gorzh
      english: I have a sore throat.
      responses:
        - target: Vous avez de la fièvre ?
          pronunciation: voo zah-vay duh lah fyehvr
          meaning: Do you have a temperature?
          answers:
            - target: Oui, j’ai de la fièvre.
              pronunciation: wee, zhay duh lah fyehvr
              english: Yes, I have a temperature.
            - target: Non, pas de fièvre.
              pronunciation: nohn, pah duh fyehvr
              english: No, I don’t have a temperature.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: Pastilles ou spray ?
          pronunciation: pahs-teey oo spreh
          meaning: Lozenges or a spray?
          answers:
            - target: Des pastilles.
              pronunciation: day pahs-teey
              english: Lozenges.
            - target: Un spray.
              pronunciation: an spreh
              english: A spray.
    cough:
      target: Je tousse beaucoup.
      pronunciation: zhuh toos boh-koo
      english: I’m coughing a lot.
      responses:
        - target: Une toux sèche ou grasse ?
          pronunciation: ewn too sehsh oo grahs
          meaning: A dry or a chesty cough?
          answers:
            - target: Une toux sèche.
              pronunciation: ewn too sehsh
              english: A dry cough.
            - target: Une toux grasse.
              pronunciation: ewn too grahs
              english: A chesty cough.
        - target: Vous avez du mal à respirer ?
          pronunciation: voo zah-vay dew mahl ah rehs-pee-ray
          meaning: Are you having trouble breathing?
          answers:
            - target: Oui.
              pronunciation: wee
              english: Yes.
            - target: Non.
              pronunciation: nohn
              english: No.
    cold:
      target: J’ai un rhume et le nez bouché.
      pronunciation: zhay an rewm ay luh nay boo-shay
      english: I have a cold and a blocked nose.
      responses:
        - target: Essayez un spray d’eau de mer.
          pronunciation: ay-say-yay an spreh doh duh mehr
          meaning: Try a seawater spray.
        - target: Vous avez mal aux sinus ?
          pronunciation: voo zah-vay mahl oh see-news
          meaning: Do your sinuses hurt?
          answers:
            - target: Oui, un peu.
              pronunciation: wee, an puh
              english: Yes, a little.
            - target: Non.
              pronunciation: nohn
              english: No.
    child-fever:
      intent: report_child_fever
      target: Mon enfant a de la fièvre.
      pronunciation: mohn nahn-fahn ah duh lah fyehvr
      english: My child has a temperature.
      responses:
        - target: Il a quel âge, et il pèse combien ?
          pronunciation: eel ah kehl ahzh, ay eel pehz kohn-byan
          meaning: How old is your child, and how much do they weigh?
          answers:
            - target: '{age}, {weight}.'
              pronunciation: '{age}, {weight}'
              english: '{age}, {weight}.'
              slots: {age: child_age, weight: body_weight=15}
            - target: Il a moins de trois mois et il pèse {weight}.
              pronunciation: eel ah mwan duh trwah mwah ay eel pehz {weight}
              english: They’re under three months old and weigh {weight}.
              slots: {weight: body_weight=5}
            - target: Moins d’un an, {weight}.
              pronunciation: mwan dan nahn, {weight}
              english: Under a year old, {weight}.
              slots: {weight: body_weight=8}
        - target: Il faut voir un médecin aujourd’hui.
          pronunciation: eel foh vwahr an mayd-san oh-zhoor-dwee
          meaning: You need to see a doctor today.
    hay-fever:
      target: J’ai le rhume des foins.
      pronunciation: zhay luh rewm day fwan
      english: I have hay fever.
      responses:
        - target: Je vous donne un antihistaminique.
          pronunciation: zhuh voo don an nahn-tee-ees-tah-mee-neek
          meaning: I’ll give you an antihistamine.
        - target: Les yeux vous piquent aussi ?
          pronunciation: lay zyuh voo peek oh-see
          meaning: Are your eyes itchy too?
          answers:
            - target: Oui.
              pronunciation: wee
              english: Yes.
            - target: Non.
              pronunciation: nohn
              english: No.
    tooth:
      target: J’ai une rage de dents.
      pronunciation: zhay ewn rahzh duh dahn
      english: I have terrible toothache.
      responses:
        - target: Il faut voir un dentiste.
          pronunciation: eel foh vwahr an dahn-teest
          meaning: You need to see a dentist.
        - target: La joue est gonflée ?
          pronunciation: lah zhoo eh gohn-flay
          meaning: Is your cheek swollen?
          answers:
            - target: Oui, un peu.
              pronunciation: wee, an puh
              english: Yes, a little.
            - target: Non.
              pronunciation: nohn
              english: No.
    since:
      speakerRole: staff
      target: Ça dure depuis quand ?
      pronunciation: sah dewr duh-pwee kahn
      english: How long has it been going on?
      responses:
        - target: Depuis hier.
          pronunciation: duh-pwee yehr
          meaning: Since yesterday.
        - target: Depuis {elapsed}.
          pronunciation: duh-pwee {elapsed}
          meaning: For {elapsed}.
          slots: {elapsed: elapsed=three_days}
    report-cold:
      intent: report_cold
      target: J’ai un rhume et je tousse.
      pronunciation: zhay an rewm ay zhuh toos
      english: I have a cold and a cough.
      responses:
        - target: Depuis quand ?
          pronunciation: duh-pwee kahn
          meaning: How long for?
          answers:
            - target: Depuis {elapsed}.
              pronunciation: duh-pwee {elapsed}
              english: For {elapsed}.
              slots: {elapsed: elapsed}
            - target: Depuis ce matin.
              pronunciation: duh-pwee suh mah-tan
              english: Since this morning.
        - target: Si vous avez de la fièvre, voyez un médecin.
          pronunciation: see voo zah-vay duh lah fyehvr, vwah-yay an mayd-san
          meaning: If you have a temperature, see a doctor.
    report-daughter-fever:
      intent: report_daughter_fever
      target: Ma fille a de la fièvre.
      pronunciation: mah feey ah duh lah fyehvr
      english: My daughter has a fever.
      responses:
        - target: Elle pèse combien ?
          pronunciation: ehl pehz kohn-byan
          meaning: How much does she weigh?
          answers:
            - target: '{weight}.'
              pronunciation: '{weight}'
              english: '{weight}.'
              slots: {weight: body_weight=15}
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: Depuis quand ?
          pronunciation: duh-pwee kahn
          meaning: How long has she had it?
          answers:
            - target: Depuis {elapsed}.
              pronunciation: duh-pwee {elapsed}
              english: For {elapsed}.
              slots: {elapsed: elapsed}
            - target: Depuis ce matin.
              pronunciation: duh-pwee suh mah-tan
              english: Since this morning.
        - target: Si elle a moins de trois mois, il faut voir un médecin tout de suite.
          pronunciation: see ehl ah mwan duh trwah mwah, eel foh vwahr an mayd-san toot sweet
          meaning: If she’s under three months old, she must see a doctor straight away.
  Symptoms:
    diarrhoea:
      intent: report_diarrhoea
      target: J’ai la diarrhée.
      pronunciation: zhay lah dyah-ray
      english: I have diarrhoea.
      responses:
        - target: Buvez beaucoup d’eau.
          pronunciation: bew-vay boh-koo doh
          meaning: Drink plenty of water.
        - target: Vous avez du sang dans les selles, ou de la fièvre ?
          pronunciation: voo zah-vay dew sahn dahn lay sehl, oo duh lah fyehvr
          meaning: Do you have blood in your stools, or a fever?
          answers:
            - target: Oui, du sang.
              pronunciation: wee, dew sahn
              english: Yes, blood.
            - target: Oui, de la fièvre.
              pronunciation: wee, duh lah fyehvr
              english: Yes, a fever.
            - target: Ni l’un ni l’autre.
              pronunciation: nee lan nee lohtr
              english: Neither.
    vomiting:
      target: Je vomis depuis cette nuit.
      pronunciation: zhuh voh-mee duh-pwee seht nwee
      english: I’ve been vomiting since last night.
      responses:
        - target: Vous arrivez à boire ?
          pronunciation: voo zah-ree-vay ah bwahr
          meaning: Are you managing to drink?
          answers:
            - target: Oui, un peu.
              pronunciation: wee, an puh
              english: Yes, a little.
            - target: Non, je ne garde rien.
              pronunciation: nohn, zhuh nuh gahrd ryan
              english: No, I can’t keep anything down.
        - target: Si ça continue, consultez un médecin.
          pronunciation: see sah kohn-tee-new, kohn-sewl-tay an mayd-san
          meaning: If it continues, see a doctor.
    heartburn:
      target: J’ai des brûlures d’estomac.
      pronunciation: zhay day brew-lewr dehs-toh-mah
      english: I have heartburn.
      responses:
        - target: Après les repas ?
          pronunciation: ah-preh lay ruh-pah
          meaning: After meals?
          answers:
            - target: Oui, après les repas.
              pronunciation: wee, ah-preh lay ruh-pah
              english: Yes, after meals.
            - target: Non, tout le temps.
              pronunciation: nohn, too luh tahn
              english: No, all the time.
        - target: Vous avez mal dans la poitrine ?
          pronunciation: voo zah-vay mahl dahn lah pwah-treen
          meaning: Do you have chest pain?
          answers:
            - target: Oui.
              pronunciation: wee
              english: Yes.
            - target: Non.
              pronunciation: nohn
              english: No.
    sunburn:
      intent: report_sunburn
      target: J’ai pris un coup de soleil.
      pronunciation: zhay pree an koo duh soh-lehy
      english: I’ve got sunburn.
      responses:
        - target: Il y a des cloques ?
          pronunciation: eel yah day klok
          meaning: Are there blisters?
          answers:
            - target: Oui.
              pronunciation: wee
              english: Yes.
            - target: Non.
              pronunciation: nohn
              english: No.
        - target: Mettez cette crème et couvrez-vous.
          pronunciation: meh-tay seht krehm ay koo-vray voo
          meaning: Use this cream and cover up.
    bite:
      intent: report_swollen_bite
      target: J’ai une piqûre qui gonfle.
      pronunciation: zhay ewn pee-kewr kee gohnfl
      english: I have a bite that’s swelling.
      responses:
        - target: Montrez-moi ça.
          pronunciation: mohn-tray mwah sah
          meaning: Let me see.
        - target: C’est infecté, voyez un médecin.
          pronunciation: seh tan-fehk-tay, vwah-yay an mayd-san
          meaning: It’s infected, see a doctor.
    ankle:
      target: Je me suis tordu la cheville.
      pronunciation: zhuh muh swee tor-dew lah shuh-veey
      english: I’ve twisted my ankle.
      responses:
        - target: Vous pouvez poser le pied ?
          pronunciation: voo poo-vay poh-zay luh pyay
          meaning: Can you put weight on it?
          answers:
            - target: Oui, mais ça fait mal.
              pronunciation: wee, meh sah feh mahl
              english: Yes, but it hurts.
            - target: Non, pas du tout.
              pronunciation: nohn, pah dew too
              english: No, not at all.
        - target: Il faut faire une radio.
          pronunciation: eel foh fehr ewn rah-dyoh
          meaning: You need an X-ray.
    urine:
      intent: report_urine_burning
      target: Ça me brûle quand j’urine.
      pronunciation: sah muh brewl kahn zhew-reen
      english: It burns when I urinate.
      responses:
        - target: On peut faire un test ici.
          pronunciation: ohn puh fehr an tehst ee-see
          meaning: We can do a test here.
        - target: Vous avez mal au dos ?
          pronunciation: voo zah-vay mahl oh doh
          meaning: Do you have back pain?
          answers:
            - target: Oui.
              pronunciation: wee
              english: Yes.
            - target: Non.
              pronunciation: nohn
              english: No.
    report-jellyfish-sting:
      intent: report_jellyfish_sting
      target: Je me suis fait piquer par une méduse.
      pronunciation: zhuh muh swee feh pee-kay pahr ewn may-dewz
      english: I’ve been stung by a jellyfish.
      responses:
        - target: Montrez-moi, et ne frottez pas.
          pronunciation: mohn-tray mwah, ay nuh froh-tay pah
          meaning: Show me, and don’t rub it.
        - target: Vous avez du mal à respirer ?
          pronunciation: voo zah-vay dew mahl ah rehs-pee-ray
          meaning: Are you having trouble breathing?
          answers:
            - target: Oui, j’ai du mal à respirer.
              pronunciation: wee, zhay dew mahl ah rehs-pee-ray
              english: Yes, I’m having trouble breathing.
            - target: Non, mais ça brûle.
              pronunciation: nohn, meh sah brewl
              english: No, but it stings.
    report-mild-allergic-reaction:
      intent: report_mild_allergic_reaction
      target: Je crois que je fais une réaction allergique.
      pronunciation: zhuh krwah kuh zhuh feh ewn ray-ahk-syohn ah-lehr-zheek
      english: I think I’m having an allergic reaction.
      responses:
        - target: Vous avez du mal à respirer, ou la gorge qui gonfle ?
          pronunciation: voo zah-vay dew mahl ah rehs-pee-ray, oo lah gorzh kee gohnfl
          meaning: Are you having trouble breathing, or is your throat swelling?
          answers:
            - target: Oui, appelez une ambulance !
              pronunciation: wee, ah-play ewn ahn-bew-lahns
              english: Yes, call an ambulance!
            - target: Non, c’est seulement sur la peau.
              pronunciation: nohn, seh suhl-mahn sewr lah poh
              english: No, it’s only on my skin.
        - target: Il faut voir un médecin tout de suite.
          pronunciation: eel foh vwahr an mayd-san toot sweet
          meaning: You need to see a doctor straight away.
  Asking for something:
    paracetamol:
      target: Une boîte de paracétamol, s’il vous plaît.
      pronunciation: ewn bwaht duh pah-rah-say-tah-mol, seel voo pleh
      english: A box of paracetamol, please.
      responses:
        - target: Pour un adulte ?
          pronunciation: poor an nah-dewlt
          meaning: For an adult?
          answers:
            - target: Oui, pour un adulte.
              pronunciation: wee, poor an nah-dewlt
              english: Yes, for an adult.
            - target: Non, pour un enfant {age}.
              pronunciation: nohn, poor an nahn-fahn {age}
              english: No, for a child {age}.
              slots: {age: child_of_age}
        - target: Attention, ne dépassez pas la dose indiquée.
          pronunciation: ah-tahn-syohn, nuh day-pah-say pah lah dohz an-dee-kay
          meaning: Careful, don’t exceed the stated dose.
    blisters:
      intent: ask_blister_plasters
      target: Il me faut des pansements pour ampoules.
      pronunciation: eel muh foh day pahns-mahn poor ahn-pool
      english: I need blister plasters.
      responses:
        - target: Pour le talon ou pour un orteil ?
          pronunciation: poor luh tah-lohn oo poor an nor-tehy
          meaning: For the heel or for a toe?
          answers:
            - target: Pour le talon.
              pronunciation: poor luh tah-lohn
              english: For the heel.
            - target: Pour un orteil.
              pronunciation: poor an nor-tehy
              english: For a toe.
        - target: Ils sont derrière vous.
          pronunciation: eel sohn deh-ryehr voo
          meaning: They’re behind you.
    travel-sickness:
      target: Vous avez quelque chose contre le mal des transports ?
      pronunciation: voo zah-vay kehl-kuh shohz kohntr luh mahl day trahn-spor
      english: Do you have anything for travel sickness?
      responses:
        - target: Oui, prenez ça avant le départ.
          pronunciation: wee, pruh-nay sah ah-vahn luh day-pahr
          meaning: Yes, take this before you set off.
        - target: C’est vous qui conduisez ?
          pronunciation: seh voo kee kohn-dwee-zay
          meaning: Will you be driving?
          answers:
            - target: Oui.
              pronunciation: wee
              english: Yes.
            - target: Non.
              pronunciation: nohn
              english: No.
    morning-after:
      intent: ask_morning_after_pill
      target: J’ai besoin de la pilule du lendemain.
      pronunciation: zhay buh-zwan duh lah pee-lewl dew lahnd-man
      english: I need the morning-after pill.
      responses:
        - target: Le rapport a eu lieu quand ?
          pronunciation: luh rah-por ah ew lyuh kahn
          meaning: When did you have sex?
          answers:
            - target: Il y a moins de vingt-quatre heures.
              pronunciation: eel yah mwan duh vant-kahtr uhr
              english: Less than twenty-four hours ago.
            - target: Il y a {elapsed}.
              pronunciation: eel yah {elapsed}
              english: '{elapsed} ago.'
              slots: {elapsed: elapsed}
        - target: Prenez-la dès maintenant.
          pronunciation: pruh-nay lah deh mant-nahn
          meaning: Take it straight away.
    lenses:
      target: Je cherche du produit pour lentilles.
      pronunciation: zhuh shehrsh dew proh-dwee poor lahn-teey
      english: I’m looking for contact lens solution.
      responses:
        - target: Souples ou rigides ?
          pronunciation: soopl oo ree-zheed
          meaning: Soft or hard lenses?
          answers:
            - target: Souples.
              pronunciation: soopl
              english: Soft.
            - target: Rigides.
              pronunciation: ree-zheed
              english: Hard.
        - target: J’ai un format voyage.
          pronunciation: zhay an for-mah vwah-yahzh
          meaning: I have a travel size.
    ask-medicine-by-name:
      intent: ask_medicine_by_name
      target: Vous avez {medicine} ?
      pronunciation: voo zah-vay {medicine}
      english: Do you have {medicine}?
      slots: {medicine: needed_medicine}
      responses:
        - target: Oui, c’est pour vous ?
          pronunciation: wee, seh poor voo
          meaning: Yes, is it for you?
          answers:
            - target: Oui, pour moi.
              pronunciation: wee, poor mwah
              english: Yes, for me.
            - target: Non, pour un enfant {age}.
              pronunciation: nohn, poor an nahn-fahn {age}
              english: No, for a child {age}.
              slots: {age: child_of_age}
        - target: Il faut une ordonnance.
          pronunciation: eel foh ewn or-doh-nahns
          meaning: You need a prescription.
        - target: Je n’en ai pas en stock.
          pronunciation: zhuh nahn nay pah ahn stok
          meaning: I don’t have any in stock.
    ask-remedy-for-symptom:
      intent: ask_remedy_for_symptom
      target: Vous avez quelque chose contre {symptom} ?
      pronunciation: voo zah-vay kehl-kuh shohz kohntr {symptom}
      english: Do you have something for {symptom}?
      slots: {symptom: ailment}
      responses:
        - target: Oui. Vous avez ça depuis quand ?
          pronunciation: wee, voo zah-vay sah duh-pwee kahn
          meaning: Yes. How long have you had the problem?
          answers:
            - target: Depuis {elapsed}.
              pronunciation: duh-pwee {elapsed}
              english: For {elapsed}.
              slots: {elapsed: elapsed}
            - target: Depuis ce matin.
              pronunciation: duh-pwee suh mah-tan
              english: Since this morning.
        - target: Pour ça, il vaut mieux voir un médecin.
          pronunciation: poor sah, eel voh myuh vwahr an mayd-san
          meaning: For that, it’s better to see a doctor.
    ask-painkiller:
      intent: ask_painkiller
      target: Il me faut un médicament contre la douleur.
      pronunciation: eel muh foh an may-dee-kah-mahn kohntr lah doo-luhr
      english: I need a painkiller.
      responses:
        - target: Vous avez mal où ?
          pronunciation: voo zah-vay mahl oo
          meaning: Where does it hurt?
          answers:
            - target: J’ai mal {part}.
              pronunciation: zhay mahl {part}
              english: '{part} hurts.'
              slots: {part: body_part=head}
            - target: Ici.
              pronunciation: ee-see
              english: Here.
        - target: Vous prenez d’autres médicaments ?
          pronunciation: voo pruh-nay dohtr may-dee-kah-mahn
          meaning: Are you taking any other medicines?
          answers:
            - target: Oui, {medicine}.
              pronunciation: wee, {medicine}
              english: Yes, {medicine}.
              slots: {medicine: some_medicine=anticoagulants}
            - target: Non, aucun.
              pronunciation: nohn, oh-kan
              english: No, none.
    ask-toiletry:
      intent: ask_toiletry
      target: Je cherche {item}.
      pronunciation: zhuh shehrsh {item}
      english: I’m looking for {item}.
      slots: {item: toiletry}
      responses:
        - target: Dans ce rayon, en bas.
          pronunciation: dahn suh ray-yohn, ahn bah
          meaning: In this section, at the bottom.
        - target: Je n’en ai plus.
          pronunciation: zhuh nahn nay plew
          meaning: I’ve run out.
  Prescriptions:
    ask-prescription-needed:
      intent: ask_prescription_needed
      target: Il faut une ordonnance ?
      pronunciation: eel foh ewn or-doh-nahns
      english: Do I need a prescription?
      responses:
        - target: Oui, c’est obligatoire.
          pronunciation: wee, seh toh-blee-gah-twahr
          meaning: Yes, you must have one.
        - target: Non, c’est sans ordonnance.
          pronunciation: nohn, seh sahn zor-doh-nahns
          meaning: No, it’s sold without one.
    present-prescription:
      intent: present_prescription
      target: J’ai une ordonnance faite à l’étranger.
      pronunciation: zhay ewn or-doh-nahns feht ah lay-trahn-zhay
      english: I have a prescription from abroad.
      responses:
        - target: Faites voir, je regarde si je peux la délivrer.
          pronunciation: feht vwahr, zhuh ruh-gahrd see zhuh puh lah day-lee-vray
          meaning: Let me see whether I can dispense it.
        - target: Il faut l’ordonnance d’un médecin d’ici.
          pronunciation: eel foh lor-doh-nahns dan mayd-san dee-see
          meaning: You need a prescription from a doctor here.
    report-medicine-run-out:
      intent: report_medicine_run_out
      target: Il me faut {medicine}, je n’en ai plus.
      pronunciation: eel muh foh {medicine}, zhuh nahn nay plew
      english: I need {medicine}. I’ve run out.
      slots: {medicine: needed_medicine=insulin}
      responses:
        - target: Vous avez l’ordonnance ou la boîte ?
          pronunciation: voo zah-vay lor-doh-nahns oo lah bwaht
          meaning: Do you have the prescription or the box?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas sur moi.
              pronunciation: nohn, pah sewr mwah
              english: No, not on me.
        - target: Je vous trouve un médecin aujourd’hui.
          pronunciation: zhuh voo troov an mayd-san oh-zhoor-dwee
          meaning: I’ll find you a doctor today.
    equivalent:
      intent: ask_equivalent_medicine
      target: Vous avez l’équivalent de ce médicament ?
      pronunciation: voo zah-vay lay-kee-vah-lahn duh suh may-dee-kah-mahn
      english: Do you have the equivalent of this medicine?
      responses:
        - target: Oui, c’est la même molécule.
          pronunciation: wee, seh lah mehm moh-lay-kewl
          meaning: Yes, it’s the same active ingredient.
        - target: Ici, c’est sur ordonnance.
          pronunciation: ee-see, seh sewr or-doh-nahns
          meaning: Here it’s prescription only.
    forgot:
      target: J’ai oublié mon traitement à la maison.
      pronunciation: zhay oo-blee-yay mohn treht-mahn ah lah meh-zohn
      english: I’ve left my medication at home.
      responses:
        - target: Vous avez une photo de l’ordonnance ?
          pronunciation: voo zah-vay ewn foh-toh duh lor-doh-nahns
          meaning: Do you have a photo of the prescription?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, mais je connais le nom.
              pronunciation: nohn, meh zhuh koh-neh luh nohn
              english: No, but I know the name.
        - target: Il faudra voir un médecin.
          pronunciation: eel foh-drah vwahr an mayd-san
          meaning: You’ll need to see a doctor.
    order:
      target: Vous pouvez le commander ?
      pronunciation: voo poo-vay luh koh-mahn-day
      english: Can you order it in?
      responses:
        - target: Je l’aurai cet après-midi.
          pronunciation: zhuh loh-ray seht ah-preh mee-dee
          meaning: I’ll have it this afternoon.
        - target: Il est en rupture de stock.
          pronunciation: eel eh tahn rewp-tewr duh stok
          meaning: It’s out of stock.
    generic:
      target: Il existe un générique moins cher ?
      pronunciation: eel ehg-zeest an zhay-nay-reek mwan shehr
      english: Is there a cheaper generic?
      responses:
        - target: Oui, celui-ci.
          pronunciation: wee, suh-lwee see
          meaning: Yes, this one.
        - target: C’est déjà le générique.
          pronunciation: seh day-zhah luh zhay-nay-reek
          meaning: This is already the generic.
  Taking it safely:
    other-medicines:
      speakerRole: staff
      target: Vous prenez d’autres médicaments ?
      pronunciation: voo pruh-nay dohtr may-dee-kah-mahn
      english: Are you taking any other medicines?
      responses:
        - target: Oui, voici la liste.
          pronunciation: wee, vwah-see lah leest
          meaning: Yes, here’s the list.
        - target: Non, aucun.
          pronunciation: nohn, oh-kan
          meaning: No, none.
        - target: Oui, {medicine}.
          pronunciation: wee, {medicine}
          meaning: Yes, {medicine}.
          slots: {medicine: some_medicine=metformin}
    allergies:
      speakerRole: staff
      target: Vous avez des allergies ?
      pronunciation: voo zah-vay day zah-lehr-zhee
      english: Do you have any allergies?
      responses:
        - target: Oui, {medicine}.
          pronunciation: wee, {medicine}
          meaning: Yes, to {medicine}.
          slots: {medicine: to_medicine}
        - target: Pas à ma connaissance.
          pronunciation: pah ah mah koh-neh-sahns
          meaning: Not that I know of.
    pregnant:
      intent: ask_safe_in_pregnancy
      target: Je suis enceinte, je peux prendre ça ?
      pronunciation: zhuh swee zahn-sant, zhuh puh prahndr sah
      english: I’m pregnant. Can I take this?
      responses:
        - target: Non, surtout pas.
          pronunciation: nohn, sewr-too pah
          meaning: No, definitely not.
        - target: Vous êtes enceinte de combien de semaines ?
          pronunciation: voo zeht ahn-sant duh kohn-byan duh suh-mehn
          meaning: How many weeks pregnant are you?
          answers:
            - target: De {weeks}.
              pronunciation: duh {weeks}
              english: '{weeks}.'
              slots: {weeks: pregnancy_weeks}
            - target: Je ne sais pas exactement.
              pronunciation: zhuh nuh seh pah ehg-zahk-tuh-mahn
              english: I don’t know exactly.
    dose:
      intent: ask_dose
      target: J’en prends combien, et combien de fois par jour ?
      pronunciation: zhahn prahn kohn-byan, ay kohn-byan duh fwah pahr zhoor
      english: How much do I take, and how many times a day?
      responses:
        - target: Un le matin, un le soir.
          pronunciation: an luh mah-tan, an luh swahr
          meaning: One in the morning, one at night.
        - target: Je l’écris sur la boîte.
          pronunciation: zhuh lay-kree sewr lah bwaht
          meaning: I’ll write it on the box.
    food:
      intent: ask_take_with_food
      target: Ça se prend pendant le repas ?
      pronunciation: sah suh prahn pahn-dahn luh ruh-pah
      english: Do I take it with food?
      responses:
        - target: Oui, au cours du repas.
          pronunciation: wee, oh koor dew ruh-pah
          meaning: Yes, during a meal.
        - target: Non, à jeun.
          pronunciation: nohn, ah zhan
          meaning: No, on an empty stomach.
    drowsy:
      intent: ask_drowsiness
      target: Ça fait dormir ?
      pronunciation: sah feh dor-meer
      english: Does it cause drowsiness?
      responses:
        - target: Oui, ne conduisez pas.
          pronunciation: wee, nuh kohn-dwee-zay pah
          meaning: Yes, don’t drive.
        - target: Normalement, non.
          pronunciation: nor-mahl-mahn, nohn
          meaning: Not usually.
    alcohol:
      target: Je peux boire de l’alcool avec ?
      pronunciation: zhuh puh bwahr duh lahl-kol ah-vehk
      english: Can I drink alcohol with it?
      responses:
        - target: Non, pas pendant le traitement.
          pronunciation: nohn, pah pahn-dahn luh treht-mahn
          meaning: No, not while you’re taking it.
        - target: Mieux vaut éviter.
          pronunciation: myuh voh ay-vee-tay
          meaning: Best avoided.
    swallow:
      target: C’est à avaler ou à dissoudre ?
      pronunciation: seh tah ah-vah-lay oo ah dee-soodr
      english: Do I swallow it or dissolve it?
      responses:
        - target: À dissoudre dans l’eau.
          pronunciation: ah dee-soodr dahn loh
          meaning: Dissolve it in water.
        - target: Ni l’un ni l’autre, c’est un suppositoire.
          pronunciation: nee lan nee lohtr, seh tan sew-poh-zee-twahr
          meaning: Neither, it’s a suppository.
    ask-child-suitable:
      intent: ask_child_suitable
      target: Ça convient à un enfant {age} ?
      pronunciation: sah kohn-vyan ah an nahn-fahn {age}
      english: Is this suitable for a child {age}?
      slots: {age: child_of_age}
      responses:
        - target: Ça dépend du poids. Il pèse combien ?
          pronunciation: sah day-pahn dew pwah, eel pehz kohn-byan
          meaning: It depends on weight. How much does your child weigh?
          answers:
            - target: '{weight}.'
              pronunciation: '{weight}'
              english: '{weight}.'
              slots: {weight: body_weight=15}
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: Non, pas à cet âge.
          pronunciation: nohn, pah ah seht ahzh
          meaning: No, not at that age.
    ask-drug-interaction:
      intent: ask_drug_interaction
      target: Je peux prendre ça avec {medicine} ?
      pronunciation: zhuh puh prahndr sah ah-vehk {medicine}
      english: Can I take this with {medicine}?
      slots: {medicine: some_medicine=warfarin}
      responses:
        - target: Non, il ne faut pas les associer.
          pronunciation: nohn, eel nuh foh pah lay zah-soh-syay
          meaning: No, you mustn’t take them together.
        - target: Je vérifie, attendez.
          pronunciation: zhuh vay-ree-fee, ah-tahn-day
          meaning: Wait, I’ll check.
        - target: Oui, c’est compatible.
          pronunciation: wee, seh kohn-pah-teebl
          meaning: Yes, they can be taken together.
    ask-safe-breastfeeding:
      intent: ask_safe_breastfeeding
      target: J’allaite, je peux prendre ça ?
      pronunciation: zhah-leht, zhuh puh prahndr sah
      english: I’m breastfeeding. Can I take this?
      responses:
        - target: Oui, c’est compatible avec l’allaitement.
          pronunciation: wee, seh kohn-pah-teebl ah-vehk lah-leht-mahn
          meaning: Yes, it can be taken while breastfeeding.
        - target: Non, je vous donne autre chose.
          pronunciation: nohn, zhuh voo don ohtr shohz
          meaning: No, I’ll give you something else.
        - target: Demandez d’abord à un médecin.
          pronunciation: duh-mahn-day dah-bor ah an mayd-san
          meaning: Ask a doctor first.
    state-diabetes:
      intent: state_diabetes
      target: Je suis diabétique.
      pronunciation: zhuh swee dyah-bay-teek
      english: I have diabetes.
      responses:
        - target: Vous prenez de l’insuline ?
          pronunciation: voo pruh-nay duh lan-sew-leen
          meaning: Do you take insulin?
          answers:
            - target: Oui, je prends de l’insuline.
              pronunciation: wee, zhuh prahn duh lan-sew-leen
              english: Yes, I take insulin.
            - target: Non, je prends des comprimés.
              pronunciation: nohn, zhuh prahn day kohn-pree-may
              english: No, I take tablets.
            - target: Non, je n’en prends pas.
              pronunciation: nohn, zhuh nahn prahn pah
              english: No, I don’t.
        - target: Je vérifie que ce médicament vous convient.
          pronunciation: zhuh vay-ree-fee kuh suh may-dee-kah-mahn voo kohn-vyan
          meaning: I’ll check that this medicine is suitable for you.
  Paying and further help:
    health-card:
      speakerRole: staff
      countryCodes: [FR]
      target: Vous avez la carte Vitale ?
      pronunciation: voo zah-vay lah kahrt vee-tahl
      english: Do you have a French health card?
      responses:
        - target: Non, je vis à l’étranger.
          pronunciation: nohn, zhuh vee ah lay-trahn-zhay
          meaning: No, I live abroad.
        - target: J’ai cette carte d’assurance maladie.
          pronunciation: zhay seht kahrt dah-sew-rahns mah-lah-dee
          meaning: I have this health insurance card.
    insurance:
      target: Il me faut un justificatif pour mon assurance.
      pronunciation: eel muh foh an zhews-tee-fee-kah-teef poor mohn nah-sew-rahns
      english: I need a receipt for my insurance.
      responses:
        - countryCodes: [FR, MC]
          target: Je vous fais une feuille de soins.
          pronunciation: zhuh voo feh ewn fuhy duh swan
          meaning: I’ll give you a medical claim form.
        - target: Voici la facture détaillée.
          pronunciation: vwah-see lah fahk-tewr day-tah-yay
          meaning: Here’s the itemised bill.
        - countryCodes: [BE, CH]
          target: Gardez ce ticket avec l’ordonnance.
          pronunciation: gahr-day suh tee-keh ah-vehk lor-doh-nahns
          meaning: Keep this receipt with the prescription.
    doctor:
      target: Où est-ce que je peux voir un médecin sans rendez-vous ?
      pronunciation: oo ehs kuh zhuh puh vwahr an mayd-san sahn rahn-day voo
      english: Where can I see a doctor without an appointment?
      responses:
        - target: Au centre médical, à côté.
          pronunciation: oh sahntr may-dee-kahl, ah koh-tay
          meaning: At the medical centre next door.
        - target: On fait des téléconsultations ici.
          pronunciation: ohn feh day tay-lay-kohn-sewl-tah-syohn ee-see
          meaning: We do video consultations here.
    duty:
      intent: ask_duty_pharmacy
      target: Quelle est la pharmacie de garde ?
      pronunciation: kehl eh lah fahr-mah-see duh gahrd
      english: Which is the duty pharmacy?
      responses:
        - target: C’est affiché sur la porte.
          pronunciation: seh tah-fee-shay sewr lah port
          meaning: It’s posted on the door.
        - target: Ce soir, c’est nous.
          pronunciation: suh swahr, seh noo
          meaning: Tonight it’s us.
    belgian-insurance:
      speakerRole: staff
      countryCodes: [BE]
      target: Vous avez une mutuelle en Belgique ?
      pronunciation: voo zah-vay ewn mew-tew-ehl ahn behl-zheek
      english: Do you have Belgian health insurance?
      responses:
        - target: Non, je vis à l’étranger.
          pronunciation: nohn, zhuh vee ah lay-trahn-zhay
          meaning: No, I live abroad.
        - target: J’ai cette carte d’assurance maladie.
          pronunciation: zhay seht kahrt dah-sew-rahns mah-lah-dee
          meaning: I have this health insurance card.
    swiss-insurance:
      speakerRole: staff
      countryCodes: [CH]
      target: Vous avez une carte d’assuré suisse ?
      pronunciation: voo zah-vay ewn kahrt dah-sew-ray swees
      english: Do you have a Swiss insurance card?
      responses:
        - target: Non, je vais payer directement.
          pronunciation: nohn, zhuh veh pay-yay dee-rehk-tuh-mahn
          meaning: No, I’ll pay for it myself.
        - target: J’ai une assurance voyage.
          pronunciation: zhay ewn ah-sew-rahns vwah-yahzh
          meaning: I have travel insurance.
    monaco-insurance:
      speakerRole: staff
      countryCodes: [MC]
      target: Vous êtes assuré à Monaco ou en France ?
      pronunciation: voo zeht ah-sew-ray ah moh-nah-koh oo ahn frahns
      english: Are you insured in Monaco or France?
      responses:
        - target: Non, je suis de passage.
          pronunciation: nohn, zhuh swee duh pah-sahzh
          meaning: No, I’m just visiting.
        - target: J’ai une assurance voyage.
          pronunciation: zhay ewn ah-sew-rahns vwah-yahzh
          meaning: I have travel insurance.
