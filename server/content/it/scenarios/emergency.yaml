note: >-
  Call 112 from any phone in Italy or Switzerland. Say where you are first, then what has happened, and stay on the line. A hospital’s
  emergency department is the “pronto soccorso”.
countryNotes:
  - countryCodes: [CH]
    text: >-
      In Switzerland you can also ring 144 for an ambulance, 117 for the police, 118 for the fire brigade and 1414 for Rega air rescue.
sections:
  Getting help:
    help:
      intent: shout_help
      target: Aiuto!
      english: Help!
      responses:
        - target: Che succede?
          meaning: What’s happening?
          answers:
            - target: Una persona sta male!
              english: Someone is ill!
            - target: Sono in pericolo!
              english: I’m in danger!
        - target: Arrivo!
          meaning: I’m coming!
    call-ambulance:
      intent: call_ambulance
      target: Chiami un’ambulanza!
      english: Call an ambulance!
      responses:
        - target: Sto chiamando.
          meaning: I’m calling.
        - target: Sta arrivando.
          meaning: It’s on its way.
    call-police:
      intent: call_police
      target: Chiami la polizia!
      english: Call the police!
      responses:
        - target: Chiamo il centododici.
          meaning: I’m calling 112.
        - target: Venga dentro, qui è al sicuro.
          meaning: Come inside, you’re safe here.
    theres-fire:
      target: C’è un incendio!
      english: There’s a fire!
      responses:
        - target: Tutti fuori!
          meaning: Everybody out!
        - target: Chiamo i vigili del fuoco.
          meaning: I’m calling the fire brigade.
    where-are-you:
      speakerRole: staff
      target: Dove si trova?
      english: Where are you?
      responses:
        - target: Non lo so, può localizzarmi?
          meaning: I don’t know. Can you locate me?
        - target: Le passo una persona del posto.
          meaning: I’ll pass you to a local.
        - target: A {address}.
          meaning: At {address}.
          slots: {address: address}
    need-someone-who-speaks:
      target: Mi serve qualcuno che parli inglese.
      english: I need someone who speaks English.
      responses:
        - target: Resti in linea.
          meaning: Stay on the line.
        - target: Cerco un interprete.
          meaning: I’ll find an interpreter.
    may-use-phone-emergency:
      intent: ask_use_phone
      target: Posso usare il suo telefono? È un’emergenza.
      english: May I use your phone? It’s an emergency.
      responses:
        - target: Tenga.
          meaning: Here.
        - target: Mi dica il numero.
          meaning: Tell me the number.
    theres-been-accident:
      target: C’è stato un incidente.
      english: There’s been an accident.
      responses:
        - target: Ci sono feriti?
          meaning: Is anyone hurt?
          answers:
            - target: Sì, serve un’ambulanza.
              english: Yes, we need an ambulance.
            - target: No, nessun ferito.
              english: No, nobody is hurt.
        - target: Dove esattamente?
          meaning: Where exactly?
          answers:
            - target: A {address}.
              english: At {address}.
              slots: {address: address}
            - target: Glielo mostro sulla mappa.
              english: I’ll show you on the map.
    someone-drowning:
      intent: report_drowning
      target: Qualcuno sta annegando!
      english: Someone is drowning!
      responses:
        - target: Dove? Me lo indichi!
          meaning: Where? Point to them!
        - target: Chiamo il bagnino!
          meaning: I’ll get the lifeguard!
    report-fire:
      intent: report_fire
      target: Al fuoco! Chiami i pompieri!
      english: Fire! Call the fire brigade!
      responses:
        - target: Li chiamo subito, esca!
          meaning: I’m calling them now. Get out!
        - target: C’è qualcuno dentro?
          meaning: Is anyone inside?
          answers:
            - target: Sì, c’è ancora qualcuno!
              english: Yes, someone is still in there!
            - target: No, sono tutti fuori.
              english: No, everyone is out.
            - target: Non lo so.
              english: I don’t know.
    state-emergency-location:
      intent: state_emergency_location
      target: Siamo a {address}.
      english: We’re at {address}.
      slots: {address: address}
      responses:
        - target: Restate lì, arriviamo.
          meaning: Stay there. We’re coming.
        - target: A che piano?
          meaning: On which floor?
          answers:
            - target: Al piano terra.
              english: On the ground floor.
            - target: '{floor}.'
              english: '{floor}.'
              slots: {floor: floor}
            - target: Siamo in strada.
              english: We’re in the street.
    report-accident:
      intent: report_accident
      target: C’è stato un incidente. C’è un ferito.
      english: There’s been an accident. Someone is hurt.
      responses:
        - target: Non lo muova, arriva l’ambulanza.
          meaning: Don’t move them. The ambulance is coming.
        - target: Respira?
          meaning: Are they breathing?
          answers:
            - target: Sì, respira.
              english: Yes, they’re breathing.
            - target: No, non respira!
              english: No, they’re not breathing!
  Medical:
    need-doctor:
      intent: need_doctor
      target: Ho bisogno di un medico.
      english: I need a doctor.
      responses:
        - target: Che cosa si sente?
          meaning: What are your symptoms?
          answers:
            - target: Mi fa male {part}.
              english: '{part} hurts.'
              slots: {part: body_part}
            - target: Ho {symptom}.
              english: I have {symptom}.
              slots: {symptom: symptom}
            - target: Faccio fatica a respirare.
              english: I’m struggling to breathe.
        - target: Lo chiamo subito.
          meaning: I’ll call one now.
    wheres-emergency-department:
      intent: ask_emergency_department
      target: Dov’è il pronto soccorso?
      english: Where’s the emergency department?
      responses:
        - target: All’ospedale, a cinque minuti.
          meaning: At the hospital, five minutes away.
        - target: È lontano, chiamo l’ambulanza.
          meaning: It’s far. I’ll call an ambulance.
    severe-chest-pain:
      intent: report_chest_pain
      target: Ho un forte dolore al petto.
      english: I have severe chest pain.
      responses:
        - target: Si sieda, chiamo i soccorsi.
          meaning: Sit down, I’m calling for help.
        - target: Da quanto tempo?
          meaning: For how long?
          answers:
            - target: Da {duration}.
              english: For {duration}.
              slots: {duration: elapsed_time=few_minutes}
            - target: È appena iniziato.
              english: It’s just started.
    cant-breathe:
      intent: report_cannot_breathe
      target: Non riesco a respirare.
      english: I can’t breathe.
      responses:
        - target: L’ambulanza sta arrivando.
          meaning: The ambulance is coming.
        - target: Ha un inalatore?
          meaning: Do you have an inhaler?
          answers:
            - target: Sì, nella mia borsa.
              english: Yes, in my bag.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
    diabetes-need-sugar:
      intent: report_low_blood_sugar
      target: Ho il diabete e la glicemia bassa, mi serve dello zucchero.
      english: I have diabetes and my blood sugar is low. I need sugar.
      responses:
        - target: Beva questo succo.
          meaning: Drink this juice.
        - target: Chiamo un medico?
          meaning: Shall I call a doctor?
          answers:
            - target: Sì, subito.
              english: Yes, right away.
            - target: Prima lo zucchero, per favore.
              english: The sugar first, please.
    where-hurt:
      speakerRole: staff
      target: Dove le fa male?
      english: Where does it hurt?
      responses:
        - target: Qui.
          meaning: Here.
        - target: Ho battuto la testa.
          meaning: I’ve hit my head.
        - target: Mi fa male {part}.
          meaning: '{part} hurts.'
          slots: {part: body_part}
    pregnant-feel-unwell:
      target: Sono incinta e sto male.
      english: I’m pregnant and feel unwell.
      responses:
        - target: Di quante settimane?
          meaning: How many weeks?
          answers:
            - target: Di {weeks}.
              english: '{weeks}.'
              slots: {weeks: week_count}
            - target: Non lo so.
              english: I don’t know.
        - target: La portiamo in ospedale.
          meaning: We’ll take you to hospital.
    report-asthma-attack:
      intent: report_asthma_attack
      target: Ho un attacco d’asma. Mi serve il mio inalatore.
      english: I’m having an asthma attack. I need my inhaler.
      responses:
        - target: Dov’è?
          meaning: Where is it?
          answers:
            - target: Nella mia borsa.
              english: In my bag.
            - target: Non ce l’ho, chiami un’ambulanza!
              english: I don’t have it. Call an ambulance!
        - target: Si sieda, chiamo l’ambulanza.
          meaning: Sit down. I’m calling an ambulance.
    locate-adrenaline-pen:
      intent: locate_adrenaline_pen
      target: L’autoiniettore di adrenalina è nella mia borsa.
      english: The adrenaline pen is in my bag.
      responses:
        - target: Lo prendo subito.
          meaning: I’ll get it now.
        - target: Come si usa?
          meaning: How do I use it?
          answers:
            - target: Tolga la sicura, lo prema con forza sull’esterno della coscia e lo tenga fermo dieci secondi.
              english: Take off the safety cap, press it firmly into the outer thigh and hold it still for ten seconds.
            - target: Le istruzioni sono sull’autoiniettore.
              english: The instructions are on the pen.
    report-pregnancy-emergency:
      intent: report_pregnancy_emergency
      target: Sono incinta e ho bisogno di aiuto urgente.
      english: I’m pregnant and need urgent help.
      responses:
        - target: Perde sangue o ha contrazioni?
          meaning: Are you bleeding or having contractions?
          answers:
            - target: Perdo sangue.
              english: I’m bleeding.
            - target: Ho le contrazioni.
              english: I’m having contractions.
            - target: Mi si sono rotte le acque.
              english: My waters have broken.
        - target: Chiamo subito l’ambulanza.
          meaning: I’m calling an ambulance now.
    report-fall:
      intent: report_fall
      target: Sono caduto e non riesco ad alzarmi.
      feminineForm: Sono caduta e non riesco ad alzarmi.
      english: I’ve fallen and can’t get up.
      responses:
        - target: Non si muova, chiamo aiuto.
          meaning: Don’t move. I’ll call for help.
        - target: Ha battuto la testa?
          meaning: Did you hit your head?
          answers:
            - target: Sì.
              english: Yes.
            - target: No.
              english: No.
            - target: Non ricordo.
              english: I don’t remember.
  Someone else:
    theyre-not-breathing-need:
      intent: report_not_breathing
      target: Non respira, serve un defibrillatore!
      english: They’re not breathing. We need a defibrillator!
      responses:
        - target: Corro a prenderlo.
          meaning: I’ll run and get it.
        - target: Inizi il massaggio cardiaco.
          meaning: Start chest compressions.
    ask-defibrillator:
      intent: ask_defibrillator
      target: Porti un defibrillatore!
      english: Get a defibrillator!
      responses:
        - target: Vado a prenderlo!
          meaning: I’ll go and get it!
        - target: Qui non c’è, continui il massaggio cardiaco!
          meaning: There isn’t one here. Keep doing chest compressions!
    report-choking:
      intent: report_choking
      target: Sta soffocando! Ha qualcosa in gola!
      english: They’re choking! Something is stuck in their throat!
      responses:
        - target: Riesce a tossire?
          meaning: Can they cough?
          answers:
            - target: Sì, tossisce.
              english: Yes, they’re coughing.
            - target: No, non riesce!
              english: No, they can’t!
        - target: Arrivo, chiamate un’ambulanza!
          meaning: I’m coming. Call an ambulance!
    report-unconscious:
      intent: report_unconscious
      target: C’è una persona priva di sensi.
      english: Someone is unconscious.
      responses:
        - target: Respira?
          meaning: Are they breathing?
          answers:
            - target: Sì, respira.
              english: Yes, they’re breathing.
            - target: No, non respira!
              english: No, they’re not breathing!
        - target: Chiamo subito l’ambulanza.
          meaning: I’m calling an ambulance now.
    person-conscious:
      speakerRole: staff
      target: La persona è cosciente?
      english: Is the person conscious?
      responses:
        - target: Sì, parla.
          meaning: Yes, they’re talking.
        - target: No, non risponde.
          meaning: No, they’re not responding.
    think-stroke:
      intent: report_stroke
      target: Credo sia un ictus.
      english: I think it’s a stroke.
      responses:
        - target: A che ora è iniziato?
          meaning: What time did it start?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: around_time}
            - target: Proprio adesso.
              english: Just now.
            - target: Non lo so.
              english: I don’t know.
        - target: Non dia niente da bere.
          meaning: Don’t give them anything to drink.
    theyre-bleeding-heavily:
      intent: report_heavy_bleeding
      target: Perde molto sangue.
      english: They’re bleeding heavily.
      responses:
        - target: Prema forte sulla ferita.
          meaning: Press hard on the wound.
        - target: Prendo la cassetta di pronto soccorso.
          meaning: I’ll get the first aid kit.
    severe-allergic-reaction-need:
      intent: report_anaphylaxis
      target: È una reazione allergica grave, serve l’adrenalina.
      english: It’s a severe allergic reaction. We need adrenaline.
      responses:
        - target: Dove tiene l’adrenalina?
          meaning: Where do you keep the adrenaline?
          answers:
            - target: Nella mia borsa.
              english: In my bag.
            - target: Non ce l’ho, chiami un’ambulanza!
              english: I don’t have any. Call an ambulance!
        - target: Chiamo subito l’ambulanza.
          meaning: I’m calling an ambulance now.
    report-seizure:
      intent: report_seizure
      target: Una persona ha le convulsioni.
      english: Someone is having a seizure.
      responses:
        - target: Da quanto tempo?
          meaning: For how long?
          answers:
            - target: Da meno di cinque minuti.
              english: For less than five minutes.
            - target: Da più di cinque minuti.
              english: For more than five minutes.
        - target: Non gli metta niente in bocca, chiamo l’ambulanza.
          meaning: Don’t put anything in their mouth. I’m calling an ambulance.
    report-poisoning:
      intent: report_poisoning
      target: Mio figlio ha ingoiato qualcosa di velenoso.
      english: My child has swallowed something poisonous.
      responses:
        - target: Che cosa ha ingoiato?
          meaning: What did they swallow?
          answers:
            - target: Questo, ecco la confezione.
              english: This. Here’s the packet.
            - target: Non lo so.
              english: I don’t know.
        - target: Non lo faccia vomitare, chiamo i soccorsi.
          meaning: Don’t make them vomit. I’m calling for help.
  Police:
    cant-find-son:
      intent: report_missing_son
      target: Non trovo mio figlio.
      english: I can’t find my son.
      responses:
        - target: Com’è vestito?
          meaning: What’s he wearing?
          answers:
            - target: Ha una maglietta di colore {colour}.
              english: His T-shirt is {colour}.
              slots: {colour: colour=red}
            - target: Le mostro una foto.
              english: I’ll show you a photo.
        - target: Ha una foto?
          meaning: Do you have a photo?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
    cant-find-daughter:
      intent: report_missing_daughter
      target: Non trovo mia figlia.
      english: I can’t find my daughter.
      responses:
        - target: Dove l’ha vista l’ultima volta?
          meaning: Where did you last see her?
          answers:
            - target: Proprio qui, poco fa.
              english: Right here, a moment ago.
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
        - target: Facciamo subito un annuncio.
          meaning: We’ll make an announcement now.
    wallet-been-stolen:
      intent: report_stolen_item
      target: Mi hanno rubato {item}.
      english: Someone has stolen {item}.
      slots: {item: belonging}
      responses:
        - target: Deve fare subito la denuncia.
          meaning: You need to report it straight away.
        - countryCodes: [IT]
          target: Vada dai carabinieri.
          meaning: Go to the carabinieri, the police.
        - countryCodes: [CH]
          target: Vada alla polizia cantonale.
          meaning: Go to the cantonal police.
    need-file-police-report:
      target: Devo fare una denuncia.
      english: I need to file a police report.
      responses:
        - target: Furto o smarrimento?
          meaning: Theft or loss?
          answers:
            - target: Furto.
              english: Theft.
            - target: Smarrimento.
              english: Loss.
        - target: Compili questo modulo.
          meaning: Fill in this form.
    lost-passport:
      intent: report_lost_item
      target: Ho perso {item}.
      english: I’ve lost {item}.
      slots: {item: belonging=passport}
      responses:
        - target: Prima faccia la denuncia.
          meaning: Report it to the police first.
        - target: Provi all’ufficio oggetti smarriti.
          meaning: Try the lost property office.
    someone-following:
      intent: report_being_followed
      target: Qualcuno mi sta seguendo.
      english: Someone is following me.
      responses:
        - target: Resti qui con noi.
          meaning: Stay here with us.
        - target: Chiamo la polizia.
          meaning: I’m calling the police.
    been-assaulted:
      intent: report_assault
      target: Mi hanno aggredito.
      feminineForm: Mi hanno aggredita.
      english: I’ve been assaulted.
      responses:
        - target: Ha bisogno di un medico?
          meaning: Do you need a doctor?
          answers:
            - target: Sì, subito.
              english: Yes, right away.
            - target: No, chiami la polizia.
              english: No, call the police.
        - target: Adesso è al sicuro.
          meaning: You’re safe now.
    leave-alone:
      intent: say_leave_me_alone
      target: Mi lasci in pace!
      english: Leave me alone!
      responses:
        - target: Me ne vado.
          meaning: I’m going.
        - target: Tutto bene? Serve aiuto?
          meaning: Are you all right? Do you need help?
          answers:
            - target: Mi aiuti, per favore.
              english: Please help me.
            - target: Ora va tutto bene, grazie.
              english: I’m all right now, thanks.
    say-do-not-touch:
      intent: say_do_not_touch
      target: Non mi tocchi!
      english: Don’t touch me!
      responses:
        - target: Mi scusi.
          meaning: I’m sorry.
        - target: Si allontani, o chiamo la polizia!
          meaning: Get away, or I’ll call the police!
    shout-thief:
      intent: shout_thief
      target: Al ladro!
      english: Stop, thief!
      responses:
        - target: Fermatelo!
          meaning: Stop him!
        - target: Chiamo la polizia!
          meaning: I’m calling the police!
    contact-embassy:
      intent: contact_embassy
      target: Devo contattare la mia ambasciata.
      english: I need to contact my embassy.
      responses:
        - target: Da che paese viene?
          meaning: Which country are you from?
          answers:
            - target: Vengo {country}.
              english: I’m {country}.
              slots: {country: from_country}
            - target: Glielo scrivo.
              english: I’ll write it down for you.
        - target: Le cerco il numero.
          meaning: I’ll find the number for you.
  Danger:
    shout-warning:
      intent: shout_warning
      target: Attenzione!
      english: Look out!
      responses:
        - target: Grazie, non avevo visto!
          meaning: Thanks, I hadn’t seen it!
        - target: Tutto bene, grazie.
          meaning: All fine, thanks.
    ask-person-ok:
      intent: ask_person_ok
      target: Sta bene? Ha bisogno di aiuto?
      english: Are you all right? Do you need help?
      responses:
        - target: Sto bene, grazie.
          meaning: I’m fine, thanks.
        - target: Sto male, chiami un’ambulanza.
          meaning: I feel ill; call an ambulance.
    ask-evacuation-route:
      intent: ask_evacuation_route
      target: Dobbiamo evacuare? Dove dobbiamo andare?
      english: Do we need to evacuate? Where should we go?
      responses:
        - target: Sì, uscite subito e seguitemi.
          meaning: Yes, leave now and follow me.
        - target: No, restate dentro e aspettate istruzioni.
          meaning: No, stay inside and wait for instructions.
    ask-stay-for-safety:
      intent: ask_stay_for_safety
      target: Non mi sento al sicuro. Posso restare qui con lei?
      english: I don’t feel safe. Can I stay here with you?
      responses:
        - target: Certo, resti pure qui.
          meaning: Of course, stay here.
        - target: Vuole che chiami la polizia?
          meaning: Do you want me to call the police?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
