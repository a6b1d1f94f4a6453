note: >-
  Look for the green cross, say “Bonjour”, and wait behind the line for privacy. Even simple painkillers are usually
  kept behind the counter, and the pharmacist will ask questions before advising you. Give the ingredient’s name
  rather than a British brand. Out of hours, the duty pharmacy is posted on the door.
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
        - target: J’ai mal ici.
          pronunciation: zhay mahl ee-see
          meaning: It hurts here.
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
  Symptoms:
    headache:
      target: J’ai très mal à la tête.
      pronunciation: zhay treh mahl ah lah teht
      english: I have a bad headache.
      responses:
        - target: C’est venu d’un coup ?
          pronunciation: seh vuh-new dan koo
          meaning: Did it come on suddenly?
        - target: Vous avez déjà pris quelque chose ?
          pronunciation: voo zah-vay day-zhah pree kehl-kuh shohz
          meaning: Have you taken anything yet?
    throat:
      target: J’ai mal à la gorge.
      pronunciation: zhay mahl ah lah gorzh
      english: I have a sore throat.
      responses:
        - target: Vous avez de la fièvre ?
          pronunciation: voo zah-vay duh lah fyehvr
          meaning: Do you have a temperature?
        - target: Pastilles ou spray ?
          pronunciation: pahs-teey oo spreh
          meaning: Lozenges or a spray?
    cough:
      target: Je tousse beaucoup.
      pronunciation: zhuh toos boh-koo
      english: I’m coughing a lot.
      responses:
        - target: Une toux sèche ou grasse ?
          pronunciation: ewn too sehsh oo grahs
          meaning: A dry or a chesty cough?
        - target: Vous avez du mal à respirer ?
          pronunciation: voo zah-vay dew mahl ah rehs-pee-ray
          meaning: Are you having trouble breathing?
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
    child-fever:
      target: Mon enfant a de la fièvre.
      pronunciation: mohn nahn-fahn ah duh lah fyehvr
      english: My child has a temperature.
      responses:
        - target: Quel âge et quel poids ?
          pronunciation: kehl ahzh ay kehl pwah
          meaning: What age and weight?
        - target: Il faut voir un médecin aujourd’hui.
          pronunciation: eel foh vwahr an mayd-san oh-zhoor-dwee
          meaning: You need to see a doctor today.
    diarrhoea:
      target: J’ai la diarrhée.
      pronunciation: zhay lah dyah-ray
      english: I have diarrhoea.
      responses:
        - target: Buvez beaucoup d’eau.
          pronunciation: bew-vay boh-koo doh
          meaning: Drink plenty of water.
        - target: Il y a du sang ou de la fièvre ?
          pronunciation: eel yah dew sahn oo duh lah fyehvr
          meaning: Is there any blood or fever?
    vomiting:
      target: Je vomis depuis cette nuit.
      pronunciation: zhuh voh-mee duh-pwee seht nwee
      english: I’ve been vomiting since last night.
      responses:
        - target: Vous arrivez à boire ?
          pronunciation: voo zah-ree-vay ah bwahr
          meaning: Are you managing to drink?
        - target: Si ça continue, consultez.
          pronunciation: see sah kohn-tee-new, kohn-sewl-tay
          meaning: If it continues, see a doctor.
    heartburn:
      target: J’ai des brûlures d’estomac.
      pronunciation: zhay day brew-lewr dehs-toh-mah
      english: I have heartburn.
      responses:
        - target: Après les repas ?
          pronunciation: ah-preh lay ruh-pah
          meaning: After meals?
        - target: Vous avez mal dans la poitrine ?
          pronunciation: voo zah-vay mahl dahn lah pwah-treen
          meaning: Do you have chest pain?
    sunburn:
      target: J’ai pris un coup de soleil.
      pronunciation: zhay pree an koo duh soh-lehy
      english: I’ve got sunburnt.
      responses:
        - target: Il y a des cloques ?
          pronunciation: eel yah day klok
          meaning: Are there blisters?
        - target: Mettez cette crème et couvrez-vous.
          pronunciation: meh-tay seht krehm ay koo-vray voo
          meaning: Use this cream and cover up.
    bite:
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
    ankle:
      target: Je me suis tordu la cheville.
      pronunciation: zhuh muh swee tor-dew lah shuh-veey
      english: I’ve twisted my ankle.
      responses:
        - target: Vous pouvez poser le pied ?
          pronunciation: voo poo-vay poh-zay luh pyay
          meaning: Can you put weight on it?
        - target: Il faut faire une radio.
          pronunciation: eel foh fehr ewn rah-dyoh
          meaning: You need an X-ray.
    urine:
      target: Ça me brûle quand j’urine.
      pronunciation: sah muh brewl kahn zhew-reen
      english: It burns when I pass water.
      responses:
        - target: On peut faire un test ici.
          pronunciation: ohn puh fehr an tehst ee-see
          meaning: We can do a test here.
        - target: Vous avez mal au dos ?
          pronunciation: voo zah-vay mahl oh doh
          meaning: Do you have back pain?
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
    since:
      speakerRole: staff
      target: Ça dure depuis quand ?
      pronunciation: sah dewr duh-pwee kahn
      english: How long has it been going on?
      responses:
        - target: Depuis hier.
          pronunciation: duh-pwee yehr
          meaning: Since yesterday.
        - target: Depuis plusieurs jours.
          pronunciation: duh-pwee plew-zyuhr zhoor
          meaning: For several days.
  Asking for something:
    paracetamol:
      target: Une boîte de paracétamol, s’il vous plaît.
      pronunciation: ewn bwaht duh pah-rah-say-tah-mol, seel voo pleh
      english: A box of paracetamol, please.
      responses:
        - target: Pour un adulte ?
          pronunciation: poor an nah-dewlt
          meaning: For an adult?
        - target: Attention, ceux-ci font un gramme chacun.
          pronunciation: ah-tahn-syohn, suh see fohn tan grahm shah-kan
          meaning: Careful, these are one gram each.
    blisters:
      target: Il me faut des pansements pour ampoules.
      pronunciation: eel muh foh day pahns-mahn poor ahn-pool
      english: I need blister plasters.
      responses:
        - target: Talon ou orteil ?
          pronunciation: tah-lohn oo or-tehy
          meaning: Heel or toe?
        - target: Ils sont derrière vous.
          pronunciation: eel sohn deh-ryehr voo
          meaning: They’re behind you.
    travel-sickness:
      target: Vous avez quelque chose contre le mal des transports ?
      pronunciation: voo zah-vay kehl-kuh shohz kohntr luh mahl day trahn-spor
      english: Do you have anything for travel sickness?
      responses:
        - target: Ceci, avant le départ.
          pronunciation: suh-see, ah-vahn luh day-pahr
          meaning: This, before you set off.
        - target: C’est vous qui conduisez ?
          pronunciation: seh voo kee kohn-dwee-zay
          meaning: Will you be driving?
    morning-after:
      target: J’ai besoin de la pilule du lendemain.
      pronunciation: zhay buh-zwan duh lah pee-lewl dew lahnd-man
      english: I need the morning-after pill.
      responses:
        - target: Le rapport date de quand ?
          pronunciation: luh rah-por daht duh kahn
          meaning: When did you have sex?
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
        - target: J’ai un format voyage.
          pronunciation: zhay an for-mah vwah-yahzh
          meaning: I have a travel size.
    equivalent:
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
        - target: Il faudra voir un médecin.
          pronunciation: eel foh-drah vwahr an mayd-san
          meaning: You’ll need to see a doctor.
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
    allergies:
      speakerRole: staff
      target: Vous avez des allergies ?
      pronunciation: voo zah-vay day zah-lehr-zhee
      english: Do you have any allergies?
      responses:
        - target: Oui, à la pénicilline.
          pronunciation: wee, ah lah pay-nee-see-leen
          meaning: Yes, to penicillin.
        - target: Pas à ma connaissance.
          pronunciation: pah ah mah koh-neh-sahns
          meaning: Not that I know of.
    pregnant:
      target: Je suis enceinte, je peux prendre ça ?
      pronunciation: zhuh swee zahn-sant, zhuh puh prahndr sah
      english: I’m pregnant. Can I take this?
      responses:
        - target: Non, surtout pas.
          pronunciation: nohn, sewr-too pah
          meaning: No, definitely not.
        - target: De combien de mois ?
          pronunciation: duh kohn-byan duh mwah
          meaning: How many months?
    dose:
      target: J’en prends combien par jour ?
      pronunciation: zhahn prahn kohn-byan pahr zhoor
      english: How many do I take a day?
      responses:
        - target: Un le matin, un le soir.
          pronunciation: an luh mah-tan, an luh swahr
          meaning: One in the morning, one at night.
        - target: Je l’écris sur la boîte.
          pronunciation: zhuh lay-kree sewr lah bwaht
          meaning: I’ll write it on the box.
    food:
      target: Ça se prend pendant le repas ?
      pronunciation: sah suh prahn pahn-dahn luh ruh-pah
      english: Do I take it with food?
      responses:
        - target: Oui, en mangeant.
          pronunciation: wee, ahn mahn-zhahn
          meaning: Yes, while eating.
        - target: Non, à jeun.
          pronunciation: nohn, ah zhan
          meaning: No, on an empty stomach.
    drowsy:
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
  Paying and further help:
    health-card:
      speakerRole: staff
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
          meaning: This is the generic.
    insurance:
      target: Il me faut un justificatif pour mon assurance.
      pronunciation: eel muh foh an zhews-tee-fee-kah-teef poor mohn nah-sew-rahns
      english: I need a receipt for my insurance.
      responses:
        - target: Je vous fais une feuille de soins.
          pronunciation: zhuh voo feh ewn fuhy duh swan
          meaning: I’ll give you a treatment form.
        - target: Voici la facture détaillée.
          pronunciation: vwah-see lah fahk-tewr day-tah-yay
          meaning: Here’s the itemised bill.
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
