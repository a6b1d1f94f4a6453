note: >-
  Call 112 from any phone in Italy or Switzerland. Say where you are first, then what has happened, and stay on the
  line. A hospital’s emergency department is the “pronto soccorso”.
sections:
  Getting help:
    help:
      target: Aiuto!
      english: Help!
      responses:
        - target: Che succede?
          meaning: What’s happening?
        - target: Arrivo!
          meaning: I’m coming!
    call-ambulance:
      target: Chiami un’ambulanza!
      english: Call an ambulance!
      responses:
        - target: Sto chiamando.
          meaning: I’m calling.
        - target: Sta arrivando.
          meaning: It’s on its way.
    call-police:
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
    need-someone-who-speaks:
      target: Mi serve qualcuno che parli inglese.
      english: I need someone who speaks English.
      responses:
        - target: Resti in linea.
          meaning: Stay on the line.
        - target: Cerco un interprete.
          meaning: I’ll find an interpreter.
    may-use-phone-emergency:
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
        - target: Dove esattamente?
          meaning: Where exactly?
    someone-drowning:
      target: Qualcuno sta annegando!
      english: Someone is drowning!
      responses:
        - target: Dove? Me lo indichi!
          meaning: Where? Point to them!
        - target: Chiamo il bagnino!
          meaning: I’ll get the lifeguard!
  Medical:
    need-doctor:
      target: Ho bisogno di un medico.
      english: I need a doctor.
      responses:
        - target: Che cosa si sente?
          meaning: What are your symptoms?
        - target: Lo chiamo subito.
          meaning: I’ll call one now.
    wheres-emergency-department:
      target: Dov’è il pronto soccorso?
      english: Where’s the emergency department?
      responses:
        - target: All’ospedale, a cinque minuti.
          meaning: At the hospital, five minutes away.
        - target: È lontano, chiamo l’ambulanza.
          meaning: It’s far. I’ll call an ambulance.
    severe-chest-pain:
      target: Ho un forte dolore al petto.
      english: I have severe chest pain.
      responses:
        - target: Si sieda, chiamo i soccorsi.
          meaning: Sit down, I’m calling for help.
        - target: Da quanto tempo?
          meaning: For how long?
    cant-breathe:
      target: Non riesco a respirare.
      english: I can’t breathe.
      responses:
        - target: L’ambulanza sta arrivando.
          meaning: The ambulance is coming.
        - target: Ha un inalatore?
          meaning: Do you have an inhaler?
    severe-allergic-reaction-need:
      target: È una reazione allergica grave, serve l’adrenalina.
      english: It’s a severe allergic reaction. We need adrenaline.
      responses:
        - target: Dove tiene l’adrenalina?
          meaning: Where do you keep the adrenaline?
        - target: Chiamo subito l’ambulanza.
          meaning: I’m calling an ambulance now.
    theyre-not-breathing-need:
      target: Non respira, serve un defibrillatore!
      english: They’re not breathing. We need a defibrillator!
      responses:
        - target: Corro a prenderlo.
          meaning: I’ll run and get it.
        - target: Inizi il massaggio cardiaco.
          meaning: Start chest compressions.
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
      target: Credo sia un ictus.
      english: I think it’s a stroke.
      responses:
        - target: A che ora è iniziato?
          meaning: What time did it start?
        - target: Non dia niente da bere.
          meaning: Don’t give them anything to drink.
    theyre-bleeding-heavily:
      target: Perde molto sangue.
      english: They’re bleeding heavily.
      responses:
        - target: Prema forte sulla ferita.
          meaning: Press hard on the wound.
        - target: Prendo la cassetta di pronto soccorso.
          meaning: I’ll get the first aid kit.
    diabetes-need-sugar:
      target: Ho il diabete, mi serve dello zucchero.
      english: I have diabetes and need sugar.
      responses:
        - target: Beva questo succo.
          meaning: Drink this juice.
        - target: Chiamo un medico?
          meaning: Shall I call a doctor?
    where-hurt:
      speakerRole: staff
      target: Dove le fa male?
      english: Where does it hurt?
      responses:
        - target: Qui.
          meaning: Here.
        - target: Ho battuto la testa.
          meaning: I’ve hit my head.
    pregnant-feel-unwell:
      target: Sono incinta e sto male.
      english: I’m pregnant and feel unwell.
      responses:
        - target: Di quante settimane?
          meaning: How many weeks?
        - target: La portiamo in ospedale.
          meaning: We’ll take you to hospital.
  Police:
    cant-find-son:
      target: Non trovo mio figlio.
      english: I can’t find my son.
      responses:
        - target: Com’è vestito?
          meaning: What’s he wearing?
        - target: Ha una foto?
          meaning: Do you have a photo?
    cant-find-daughter:
      target: Non trovo mia figlia.
      english: I can’t find my daughter.
      responses:
        - target: Dove l’ha vista l’ultima volta?
          meaning: Where did you last see her?
        - target: Facciamo subito un annuncio.
          meaning: We’ll make an announcement now.
    wallet-been-stolen:
      target: Mi hanno rubato il portafoglio.
      english: My wallet has been stolen.
      responses:
        - target: Blocchi subito le carte.
          meaning: Block your cards straight away.
        - target: Vada dai carabinieri.
          meaning: Go to the carabinieri, the police.
    need-file-police-report:
      target: Devo fare una denuncia.
      english: I need to file a police report.
      responses:
        - target: Furto o smarrimento?
          meaning: Theft or loss?
        - target: Compili questo modulo.
          meaning: Fill in this form.
    lost-passport:
      target: Ho perso il passaporto.
      english: I’ve lost my passport.
      responses:
        - target: Prima faccia la denuncia.
          meaning: Report it to the police first.
        - target: Contatti il suo consolato.
          meaning: Contact your consulate.
    someone-following:
      target: Qualcuno mi sta seguendo.
      english: Someone is following me.
      responses:
        - target: Resti qui con noi.
          meaning: Stay here with us.
        - target: Chiamo la polizia.
          meaning: I’m calling the police.
    been-assaulted:
      target: Mi hanno aggredito.
      feminineForm: Mi hanno aggredita.
      english: I’ve been assaulted.
      responses:
        - target: Ha bisogno di un medico?
          meaning: Do you need a doctor?
        - target: Adesso è al sicuro.
          meaning: You’re safe now.
    leave-alone:
      target: Mi lasci in pace!
      english: Leave me alone!
      responses:
        - target: Me ne vado.
          meaning: I’m going.
        - target: Tutto bene? Serve aiuto?
          meaning: Are you all right? Do you need help?
