note: >-
  Start with “Bonjour”, stay calm, and have your passport ready. To report a crime is “porter plainte”. Ask for a copy of the report for
  your insurer, and for an interpreter before you sign anything that you cannot read.
countryNotes:
  - countryCodes: [FR]
    text: >-
      French towns have a “commissariat” and country areas a “gendarmerie”. Either must take your report. In an emergency, call 17 or 112.
  - countryCodes: [BE]
    text: >-
      In Belgium any local police station can take your report. In an emergency, call 101.
  - countryCodes: [CH]
    text: >-
      In Switzerland a police station is “un poste de police”, and each canton has its own force. In an emergency, call 117.
  - countryCodes: [MC]
    text: >-
      Monaco’s police are the Sûreté publique. In an emergency, call 17 or 112.
sections:
  Reporting:
    what-happened:
      speakerRole: staff
      target: Qu’est-ce qui s’est passé ?
      pronunciation: kehs kee seh pah-say
      english: What happened?
      responses:
        - target: On m’a volé {item}.
          pronunciation: ohn mah voh-lay {item}
          meaning: Someone has stolen {item}.
          slots: {item: belonging}
        - target: J’ai perdu {item}.
          pronunciation: zhay pehr-dew {item}
          meaning: I’ve lost {item}.
          slots: {item: belonging=passport}
    ask-police-station:
      intent: ask_police_station
      target: Où est le poste de police ?
      pronunciation: oo eh luh post duh poh-lees
      english: Where’s the police station?
      responses:
        - target: Derrière la mairie.
          pronunciation: deh-ryehr lah meh-ree
          meaning: Behind the town hall.
        - target: Celui d’ici est fermé la nuit.
          pronunciation: suh-lwee dee-see eh fehr-may lah nwee
          meaning: The one here is closed at night.
    report-theft:
      intent: report_theft
      target: Je voudrais porter plainte pour vol.
      pronunciation: zhuh voo-dreh por-tay plant poor vol
      english: I’d like to report a theft.
      responses:
        - target: Qu’est-ce qu’on vous a volé ?
          pronunciation: kehs kohn voo zah voh-lay
          meaning: What was stolen?
          answers:
            - target: '{item}.'
              pronunciation: '{item}'
              english: '{item}.'
              slots: {item: belonging}
            - target: Plusieurs choses, voici la liste.
              pronunciation: plew-zyuhr shohz, vwah-see lah leest
              english: Several things. Here’s the list.
        - target: Asseyez-vous, on va vous appeler.
          pronunciation: ah-say-yay voo, ohn vah voo zah-play
          meaning: Take a seat, we’ll call you.
    ask-interpreter:
      intent: ask_interpreter
      target: J’ai besoin d’un interprète.
      pronunciation: zhay buh-zwan dan nan-tehr-preht
      english: I need an interpreter.
      responses:
        - target: Pour quelle langue ?
          pronunciation: poor kehl lahng
          meaning: For which language?
          answers:
            - target: L’anglais, s’il vous plaît.
              pronunciation: lahn-gleh, seel voo pleh
              english: English, please.
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
        - target: On en appelle un, il faut patienter.
          pronunciation: ohn nahn nah-pehl an, eel foh pah-syahn-tay
          meaning: We’re calling one. You’ll have to wait.
    report-car-break-in:
      intent: report_car_break_in
      target: On a forcé ma voiture.
      pronunciation: ohn nah for-say mah vwah-tewr
      english: My car has been broken into.
      responses:
        - target: Elle est garée où ?
          pronunciation: ehl eh gah-ray oo
          meaning: Where is it parked?
          answers:
            - target: '{place}.'
              pronunciation: '{place}'
              english: '{place}.'
              slots: {place: near_place}
            - target: Ici, sur le plan.
              pronunciation: ee-see, sewr luh plahn
              english: Here, on the map.
        - target: Ne touchez à rien et prenez des photos.
          pronunciation: nuh too-shay ah ryan ay pruh-nay day foh-toh
          meaning: Don’t touch anything, and take photos.
    report-scam:
      intent: report_scam
      target: J’ai été victime d’une arnaque.
      pronunciation: zhay ay-tay veek-teem dewn ahr-nahk
      english: I’ve been scammed.
      responses:
        - target: Vous avez payé comment ?
          pronunciation: voo zah-vay pay-yay koh-mahn
          meaning: How did you pay?
          answers:
            - target: Par carte.
              pronunciation: pahr kahrt
              english: By card.
            - target: En espèces.
              pronunciation: ahn nehs-pehs
              english: In cash.
            - target: Par virement.
              pronunciation: pahr veer-mahn
              english: By bank transfer.
        - target: Gardez tous les messages.
          pronunciation: gahr-day too lay meh-sahzh
          meaning: Keep all the messages.
    report-sexual-assault:
      intent: report_sexual_assault
      target: J’ai été victime d’une agression sexuelle.
      pronunciation: zhay ay-tay veek-teem dewn ah-greh-syohn sehk-sew-ehl
      english: I’ve been sexually assaulted.
      responses:
        - target: Vous êtes en sécurité ici. On va vous aider.
          pronunciation: voo zeht ahn say-kew-ree-tay ee-see, ohn vah voo zeh-day
          meaning: You’re safe here. We’ll help you.
        - target: Vous voulez voir un médecin ?
          pronunciation: voo voo-lay vwahr an mayd-san
          meaning: Would you like to see a doctor?
          answers:
            - target: Oui, s’il vous plaît.
              pronunciation: wee, seel voo pleh
              english: Yes, please.
            - target: Pas tout de suite.
              pronunciation: pah toot sweet
              english: Not right now.
    ask-female-officer:
      intent: ask_female_officer
      target: Je pourrais parler à une policière ?
      pronunciation: zhuh poo-reh pahr-lay ah ewn poh-lee-syehr
      english: Could I speak to a female officer?
      responses:
        - target: Oui, je vais la chercher.
          pronunciation: wee, zhuh veh lah shehr-shay
          meaning: Yes, I’ll get her.
        - target: Il faudra attendre un peu.
          pronunciation: eel foh-drah ah-tahndr an puh
          meaning: You’ll have to wait a little.
    ask-item-handed-in:
      intent: ask_item_handed_in
      target: Quelqu’un a rapporté {item} ?
      pronunciation: kehl-kan ah rah-por-tay {item}
      english: Has anyone handed in {item}?
      slots: {item: belonging=phone}
      responses:
        - target: Je vais regarder.
          pronunciation: zhuh veh ruh-gahr-day
          meaning: I’ll go and look.
        - target: Pas encore, laissez-nous un numéro.
          pronunciation: pah ahn-kor, leh-say noo an new-may-roh
          meaning: Not yet. Leave us a number.
    ask-police-report-copy:
      intent: ask_police_report_copy
      target: Il me faut une copie de la plainte pour mon assurance.
      pronunciation: eel muh foh ewn koh-pee duh lah plant poor mohn nah-sew-rahns
      english: I need a copy of the report for my insurance.
      responses:
        - target: Signez ici, voici votre exemplaire.
          pronunciation: see-nyay ee-see, vwah-see votr ehg-zahn-plehr
          meaning: Sign here. This is your copy.
        - target: Vous la recevrez par mail.
          pronunciation: voo lah ruh-suh-vray pahr mehl
          meaning: You’ll get it by email.
    report-lost-dog:
      intent: report_lost_dog
      target: Mon chien s’est enfui. Vous l’avez vu ?
      pronunciation: mohn shyan seh tahn-fwee, voo lah-vay vew
      english: My dog has run away. Have you seen it?
      responses:
        - target: Il est comment ?
          pronunciation: eel eh koh-mahn
          meaning: What does it look like?
          answers:
            - target: Regardez, j’ai une photo de lui.
              pronunciation: ruh-gahr-day, zhay ewn foh-toh duh lwee
              english: Look, I have a photo of it.
            - target: Il est petit.
              pronunciation: eel eh puh-tee
              english: It’s small.
            - target: Il est grand.
              pronunciation: eel eh grahn
              english: It’s big.
        - target: Oui, il est parti par là.
          pronunciation: wee, eel eh pahr-tee pahr lah
          meaning: Yes, it went that way.
        - target: Non, appelez la fourrière.
          pronunciation: nohn, ah-play lah foo-ryehr
          meaning: No, call the dog pound.
  Details:
    where-and-when:
      speakerRole: staff
      target: Ça s’est passé où et quand ?
      pronunciation: sah seh pah-say oo ay kahn
      english: Where and when did it happen?
      responses:
        - target: '{place}, vers {time}.'
          pronunciation: '{place}, vehr {time}'
          meaning: '{place}, at about {time}.'
          slots: {place: near_place, time: time=15:00}
        - target: Je ne sais pas exactement.
          pronunciation: zhuh nuh seh pah ehg-zahk-tuh-mahn
          meaning: I don’t know exactly.
    state-incident-time:
      intent: state_incident_time
      target: Ça s’est passé {day}, vers {time}.
      pronunciation: sah seh pah-say {day}, vehr {time}
      english: It happened {day} at about {time}.
      slots: {day: past_day, time: time=15:00}
      responses:
        - target: À quel endroit ?
          pronunciation: ah kehl ahn-drwah
          meaning: Whereabouts?
          answers:
            - target: '{place}.'
              pronunciation: '{place}'
              english: '{place}.'
              slots: {place: near_place}
            - target: Ici, sur le plan.
              pronunciation: ee-see, sewr luh plahn
              english: Here, on the map.
        - target: Je le note.
          pronunciation: zhuh luh not
          meaning: I’ll note that down.
    state-incident-place:
      intent: state_incident_place
      target: Ça s’est passé {place}.
      pronunciation: sah seh pah-say {place}
      english: It happened {place}.
      slots: {place: near_place}
      responses:
        - target: Il y avait des témoins ?
          pronunciation: eel yah-veh day tay-mwan
          meaning: Were there any witnesses?
          answers:
            - target: Oui.
              pronunciation: wee
              english: Yes.
            - target: Non.
              pronunciation: nohn
              english: No.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: On va vérifier les caméras.
          pronunciation: ohn vah vay-ree-fyay lay kah-may-rah
          meaning: We’ll check the cameras.
    describe-item-colour:
      intent: describe_item_colour
      target: C’est {colour}.
      pronunciation: seh {colour}
      english: It’s {colour}.
      slots: {colour: colour}
      responses:
        - target: De quelle marque ?
          pronunciation: duh kehl mahrk
          meaning: What make?
          answers:
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
            - target: Je ne sais pas.
              pronunciation: zhuh nuh seh pah
              english: I don’t know.
        - target: Vous avez une photo ?
          pronunciation: voo zah-vay ewn foh-toh
          meaning: Do you have a photo?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non.
              pronunciation: nohn
              english: No.
    state-bag-contents:
      intent: state_bag_contents
      target: Dedans, il y avait {item}.
      pronunciation: duh-dahn, eel yah-veh {item}
      english: I had {item} in it.
      slots: {item: bag_content}
      responses:
        - target: Autre chose ?
          pronunciation: ohtr shohz
          meaning: Anything else?
          answers:
            - target: Oui, {item}.
              pronunciation: wee, {item}
              english: Yes, {item}.
              slots: {item: bag_content=phone}
            - target: Non, c’est tout.
              pronunciation: nohn, seh too
              english: No, that’s all.
        - target: Je l’ajoute à la liste.
          pronunciation: zhuh lah-zhoot ah lah leest
          meaning: I’ll add that to the list.
    state-item-value:
      intent: state_item_value
      countryCodes: [FR, BE, MC]
      target: Ça vaut à peu près {sum}.
      pronunciation: sah voh ah puh preh {sum}
      english: It’s worth about {sum}.
      slots: {sum: euros=200}
      responses:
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
        - target: Je l’indique dans la plainte.
          pronunciation: zhuh lan-deek dahn lah plant
          meaning: I’ll put that in the report.
    item-value-francs:
      intent: state_item_value
      countryCodes: [CH]
      target: Ça vaut à peu près {sum}.
      pronunciation: sah voh ah puh preh {sum}
      english: It’s worth about {sum}.
      slots: {sum: francs=200}
      responses:
        - target: Vous avez une preuve d’achat ?
          pronunciation: voo zah-vay ewn pruhv dah-shah
          meaning: Do you have proof of purchase?
          answers:
            - target: Oui, tenez.
              pronunciation: wee, tuh-nay
              english: Yes, here you are.
            - target: Non, pas sur moi.
              pronunciation: nohn, pah sewr mwah
              english: No, not on me.
        - target: Je l’indique dans le rapport.
          pronunciation: zhuh lan-deek dahn luh rah-por
          meaning: I’ll put that in the report.
    describe-suspect:
      intent: describe_suspect
      target: C’était un homme d’environ {age}.
      pronunciation: say-teh an nom dahn-vee-rohn {age}
      english: It was a man of about {age}.
      slots: {age: rough_age}
      responses:
        - target: Vous pourriez le reconnaître ?
          pronunciation: voo poo-ryay luh ruh-koh-nehtr
          meaning: Could you recognise him?
          answers:
            - target: Oui, je pense.
              pronunciation: wee, zhuh pahns
              english: Yes, I think so.
            - target: Non, ça s’est passé trop vite.
              pronunciation: nohn, sah seh pah-say troh veet
              english: No, it happened too fast.
        - target: Il était grand ou petit ?
          pronunciation: eel ay-teh grahn oo puh-tee
          meaning: Was he tall or short?
          answers:
            - target: Grand.
              pronunciation: grahn
              english: Tall.
            - target: Petit.
              pronunciation: puh-tee
              english: Short.
            - target: De taille moyenne.
              pronunciation: duh tahy mwah-yehn
              english: Average height.
    describe-female-suspect:
      target: C’était une femme d’environ {age}.
      pronunciation: say-teh ewn fahm dahn-vee-rohn {age}
      english: It was a woman of about {age}.
      slots: {age: rough_age}
      responses:
        - target: Elle était seule ?
          pronunciation: ehl ay-teh suhl
          meaning: Was she alone?
          answers:
            - target: Oui.
              pronunciation: wee
              english: Yes.
            - target: Non, ils étaient plusieurs.
              pronunciation: nohn, eel zay-teh plew-zyuhr
              english: No, there were several of them.
        - target: Je vais vous montrer des photos.
          pronunciation: zhuh veh voo mohn-tray day foh-toh
          meaning: I’m going to show you some photos.
    state-suspect-unseen:
      intent: state_suspect_unseen
      target: Je n’ai pas vu qui c’était.
      pronunciation: zhuh nay pah vew kee say-teh
      english: I didn’t see who it was.
      responses:
        - target: Ce n’est pas grave, on prend quand même la plainte.
          pronunciation: suh neh pah grahv, ohn prahn kahn mehm lah plant
          meaning: Never mind, we’ll still take the report.
        - target: Dites-moi ce dont vous vous souvenez.
          pronunciation: deet mwah suh dohn voo voo soov-nay
          meaning: Tell me what you remember.
  Next steps:
    ask-form-help:
      intent: ask_form_help
      target: Vous pouvez m’aider à remplir ce formulaire ?
      pronunciation: voo poo-vay may-day ah rahn-pleer suh for-mew-lehr
      english: Could you help me fill in this form?
      responses:
        - target: Oui, on va le faire ensemble.
          pronunciation: wee, ohn vah luh fehr ahn-sahnbl
          meaning: Yes, we’ll do it together.
        - target: Mon collègue va vous aider.
          pronunciation: mohn koh-lehg vah voo zay-day
          meaning: My colleague will help you.
    ask-security-cameras:
      intent: ask_security_cameras
      target: Il y a des caméras de surveillance ici ?
      pronunciation: eel yah day kah-may-rah duh sewr-veh-yahns ee-see
      english: Are there security cameras here?
      responses:
        - target: Oui, la police peut demander les images.
          pronunciation: wee, lah poh-lees puh duh-mahn-day lay zee-mahzh
          meaning: Yes, the police can ask for the footage.
        - target: Non, pas à cet endroit.
          pronunciation: nohn, pah ah seht ahn-drwah
          meaning: No, not in this spot.
    ask-contact-if-found:
      intent: ask_contact_if_found
      target: Contactez-moi si on le retrouve, s’il vous plaît.
      pronunciation: kohn-tahk-tay mwah see ohn luh ruh-troov, seel voo pleh
      english: Please contact me if it’s found.
      responses:
        - target: À quel numéro ?
          pronunciation: ah kehl new-may-roh
          meaning: On what number?
          answers:
            - target: Je vous l’écris.
              pronunciation: zhuh voo lay-kree
              english: I’ll write it down for you.
            - target: Plutôt par mail, s’il vous plaît.
              pronunciation: plew-toh pahr mehl, seel voo pleh
              english: I’d rather you emailed me, please.
        - target: Oui, on vous préviendra.
          pronunciation: wee, ohn voo pray-vyan-drah
          meaning: Yes, we’ll let you know.
    ask-passport-photos:
      intent: ask_passport_photos
      target: Où est-ce que je peux faire des photos d’identité ?
      pronunciation: oo ehs kuh zhuh puh fehr day foh-toh dee-dahn-tee-tay
      english: Where can I get passport photos?
      responses:
        - target: Il y a une cabine à la gare.
          pronunciation: eel yah ewn kah-been ah lah gahr
          meaning: There’s a booth at the station.
        - target: Chez le photographe, dans le centre.
          pronunciation: shay luh foh-toh-grahf, dahn luh sahntr
          meaning: At the photographer’s in the centre.
  Being stopped:
    papers:
      speakerRole: staff
      target: Contrôle de police, vos papiers, s’il vous plaît.
      pronunciation: kohn-trohl duh poh-lees, voh pah-pyay, seel voo pleh
      english: Police check. Your papers, please.
      responses:
        - target: Voici mon passeport.
          pronunciation: vwah-see mohn pahs-por
          meaning: Here’s my passport.
        - target: Ils sont dans mon sac, je les sors.
          pronunciation: eel sohn dahn mohn sahk, zhuh lay sor
          meaning: They’re in my bag. I’ll get them out.
    ask-reason-stopped:
      intent: ask_reason_stopped
      target: Quel est le motif de ce contrôle ?
      pronunciation: kehl eh luh moh-teef duh suh kohn-trohl
      english: What’s the reason for this check?
      responses:
        - target: C’est un simple contrôle.
          pronunciation: seh tan sanpl kohn-trohl
          meaning: It’s a routine check.
        - target: Vous rouliez trop vite.
          pronunciation: voo roo-lyay troh veet
          meaning: You were driving too fast.
    state-passport-at-hotel:
      intent: state_passport_at_hotel
      target: Mon passeport est à l’hôtel.
      pronunciation: mohn pahs-por eh tah loh-tehl
      english: My passport is at the hotel.
      responses:
        - target: Vous avez une autre pièce d’identité ?
          pronunciation: voo zah-vay ewn ohtr pyehs dee-dahn-tee-tay
          meaning: Do you have any other ID?
          answers:
            - target: Oui, mon permis de conduire.
              pronunciation: wee, mohn pehr-mee duh kohn-dweer
              english: Yes, my driving licence.
            - target: Non, mais j’ai une photo de mon passeport.
              pronunciation: nohn, meh zhay ewn foh-toh duh mohn pahs-por
              english: No, but I have a photo of my passport.
        - target: Il faut nous suivre au poste.
          pronunciation: eel foh noo sweevr oh post
          meaning: You’ll have to come to the station.
    ask-fine-amount:
      intent: ask_fine_amount
      target: L’amende est de combien ?
      pronunciation: lah-mahnd eh duh kohn-byan
      english: How much is the fine?
      responses:
        - target: Le montant est écrit ici.
          pronunciation: luh mohn-tahn eh tay-kree ee-see
          meaning: The amount is written here.
        - target: Vous recevrez l’avis par courrier.
          pronunciation: voo ruh-suh-vray lah-vee pahr koo-ryay
          meaning: You’ll get the notice by post.
    ask-lawyer:
      intent: ask_lawyer
      target: Je veux un avocat avant de signer quoi que ce soit.
      pronunciation: zhuh vuh an nah-voh-kah ah-vahn duh see-nyay kwah kuh suh swah
      english: I want a lawyer before I sign anything.
      responses:
        - target: On va en appeler un.
          pronunciation: ohn vah ahn nah-play an
          meaning: We’ll call one.
        - target: Vous en connaissez un ?
          pronunciation: voo zahn koh-neh-say an
          meaning: Do you know one?
          answers:
            - target: Non, je voudrais un avocat commis d’office.
              pronunciation: nohn, zhuh voo-dreh an nah-voh-kah koh-mee doh-fees
              english: No, I’d like a duty lawyer.
            - target: Non, contactez mon consulat, s’il vous plaît.
              pronunciation: nohn, kohn-tahk-tay mohn kohn-sew-lah, seel voo pleh
              english: No, please contact my consulate.
