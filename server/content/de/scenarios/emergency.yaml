note: >-
  Dial 112 in Germany, Austria or Switzerland. Police are also on 110 in Germany, 133 in Austria and 117 in Switzerland, and 144 reaches an Austrian or Swiss ambulance, called “die Rettung” in Austria. Say where you are first, and stay on the line until the operator ends the call.
sections:
  Calling for help:
    help:
      target: Hilfe!
      english: Help!
      responses:
        - target: Was ist passiert?
          meaning: What’s happened?
        - target: Ich komme!
          meaning: I’m coming!
    ambulance:
      target: Rufen Sie einen Krankenwagen!
      english: Call an ambulance!
      responses:
        - target: Ich rufe sofort an.
          meaning: I’ll call right now.
        - target: Er ist schon unterwegs.
          meaning: It’s already on its way.
    police:
      target: Rufen Sie die Polizei!
      english: Call the police!
      responses:
        - target: Mache ich, bleiben Sie hier.
          meaning: I will; stay here.
        - target: Sind Sie verletzt?
          meaning: Are you hurt?
    fire:
      target: Es brennt! Rufen Sie die Feuerwehr!
      english: Fire! Call the fire brigade!
      responses:
        - target: Alle raus hier!
          meaning: Everybody out!
        - target: Ist noch jemand drin?
          meaning: Is anyone still inside?
    accident:
      target: Es gab einen Unfall.
      english: There’s been an accident.
      responses:
        - target: Wie viele Verletzte?
          meaning: How many are injured?
        - target: Wo ist das passiert?
          meaning: Where did it happen?
    where:
      speakerRole: staff
      target: Wo genau ist der Notfall?
      english: Where exactly is the emergency?
      responses:
        - target: Ich gebe Ihnen jemanden von hier.
          meaning: I’ll pass you to someone local.
        - target: Ich weiß es nicht. Können Sie mich orten?
          meaning: I don’t know. Can you locate me?
    stay:
      speakerRole: staff
      target: Bleiben Sie dran, Hilfe ist unterwegs.
      english: Stay on the line; help is on its way.
      responses:
        - target: Was soll ich jetzt tun?
          meaning: What should I do now?
        - target: Bitte beeilen Sie sich.
          meaning: Please hurry.
    mountain:
      target: Wir sitzen am Berg fest und brauchen die Bergrettung.
      english: We’re stuck on the mountain and need mountain rescue.
      responses:
        - target: Bleiben Sie, wo Sie sind.
          meaning: Stay where you are.
        - target: Auf welchem Weg sind Sie?
          meaning: Which path are you on?
  Medical:
    not-breathing:
      target: Die Person atmet nicht.
      english: The person isn’t breathing.
      responses:
        - target: Drücken Sie fest und schnell auf die Mitte der Brust.
          meaning: Push hard and fast on the centre of the chest.
        - target: Ich hole den Defibrillator.
          meaning: I’ll get the defibrillator.
    unconscious:
      target: Hier ist jemand bewusstlos.
      english: Someone here is unconscious.
      responses:
        - target: Atmet die Person normal?
          meaning: Is the person breathing normally?
        - target: Ich rufe den Notarzt.
          meaning: I’ll call the emergency doctor.
    chest:
      target: Ich habe starke Schmerzen in der Brust.
      english: I have severe chest pain.
      responses:
        - target: Setzen Sie sich, ich wähle den Notruf.
          meaning: Sit down; I’m calling the emergency number.
        - target: Seit wann?
          meaning: Since when?
    breath:
      target: Ich bekomme keine Luft.
      english: I can’t breathe.
      responses:
        - target: Ich rufe den Rettungswagen.
          meaning: I’m calling an ambulance.
        - target: Haben Sie ein Spray dabei?
          meaning: Do you have an inhaler with you?
    anaphylaxis:
      target: Das ist ein allergischer Schock. Wir brauchen Adrenalin.
      english: This is anaphylaxis. We need adrenaline.
      responses:
        - target: Wo ist die Notfallspritze?
          meaning: Where’s the emergency injector?
        - target: Der Notarzt kommt.
          meaning: The emergency doctor is coming.
    stroke:
      target: Ich glaube, es ist ein Schlaganfall.
      english: I think it’s a stroke.
      responses:
        - target: Wann hat es angefangen?
          meaning: When did it start?
        - target: Ich wähle sofort den Notruf.
          meaning: I’m calling the emergency number now.
    bleeding:
      target: Die Wunde blutet stark.
      english: The wound is bleeding heavily.
      responses:
        - target: Fest draufdrücken!
          meaning: Press on it hard!
        - target: Ich hole den Verbandskasten.
          meaning: I’ll get the first-aid kit.
    diabetes:
      target: Ich habe Diabetes und brauche schnell Zucker.
      english: I have diabetes and need sugar quickly.
      responses:
        - target: Hier, trinken Sie den Saft.
          meaning: Here, drink this juice.
        - target: Soll ich einen Arzt rufen?
          meaning: Shall I call a doctor?
    hospital:
      target: Wo ist die nächste Notaufnahme?
      english: Where’s the nearest A&E?
      responses:
        - target: Im Krankenhaus, fünf Minuten von hier.
          meaning: At the hospital, five minutes from here.
        - target: Zu weit, ich rufe einen Krankenwagen.
          meaning: Too far; I’ll call an ambulance.
    hurt:
      speakerRole: staff
      target: Wo tut es weh?
      english: Where does it hurt?
      responses:
        - target: Hier, im Bauch.
          meaning: Here, in my stomach.
        - target: Am Kopf und im Rücken.
          meaning: My head and my back.
    insurance:
      speakerRole: staff
      target: Haben Sie eine Versichertenkarte?
      english: Do you have a health insurance card?
      responses:
        - target: Ja, hier ist sie.
          meaning: Yes, here it is.
        - target: Ich habe eine Reiseversicherung.
          meaning: I have travel insurance.
  Police and losses:
    child:
      target: Mein Kind ist verschwunden.
      english: My child is missing.
      responses:
        - target: Wo haben Sie es zuletzt gesehen?
          meaning: Where did you last see your child?
        - target: Haben Sie ein Foto?
          meaning: Do you have a photo?
    followed:
      target: Jemand verfolgt mich.
      english: Someone is following me.
      responses:
        - target: Kommen Sie hier rein.
          meaning: Come in here.
        - target: Ich rufe die Polizei.
          meaning: I’ll call the police.
    attacked:
      target: Ich wurde angegriffen.
      english: I’ve been attacked.
      responses:
        - target: Hier sind Sie sicher.
          meaning: You’re safe here.
        - target: Brauchen Sie einen Arzt?
          meaning: Do you need a doctor?
    stolen:
      target: Mein Geldbeutel wurde gestohlen.
      english: My wallet has been stolen.
      responses:
        - target: Lassen Sie sofort die Karten sperren.
          meaning: Have your cards blocked at once.
        - target: Haben Sie den Dieb gesehen?
          meaning: Did you see the thief?
    report:
      target: Ich möchte Anzeige erstatten.
      english: I’d like to report a crime.
      responses:
        - target: Worum geht es?
          meaning: What’s it about?
        - target: Nehmen Sie bitte Platz.
          meaning: Please take a seat.
    passport:
      target: Ich habe meinen Reisepass verloren.
      english: I’ve lost my passport.
      responses:
        - target: Wenden Sie sich an Ihr Konsulat.
          meaning: Contact your consulate.
        - target: Haben Sie eine Kopie?
          meaning: Do you have a copy?
    interpreter:
      target: Ich brauche einen Dolmetscher.
      english: I need an interpreter.
      responses:
        - target: Für welche Sprache?
          meaning: For which language?
        - target: Wir holen einen ans Telefon.
          meaning: We’ll get one on the phone.
    phone:
      target: Darf ich Ihr Telefon benutzen? Es ist ein Notfall.
      english: May I use your phone? It’s an emergency.
      responses:
        - target: Hier, nehmen Sie.
          meaning: Here, take it.
        - target: Sagen Sie mir die Nummer.
          meaning: Tell me the number.
