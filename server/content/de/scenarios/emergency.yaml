note: >-
  Dial 112 in Germany, Austria or Switzerland. Police are also on 110 in Germany, 133 in Austria and 117 in Switzerland, and 144 reaches an
  Austrian or Swiss ambulance, called “die Rettung” in Austria. Say where you are first, and stay on the line until the operator ends the
  call.
sections:
  Calling for help:
    help:
      intent: shout_help
      target: Hilfe!
      english: Help!
      responses:
        - target: Was ist passiert?
          meaning: What’s happened?
          answers:
            - target: Jemand ist verletzt.
              english: Someone is hurt.
            - target: Ich werde bedroht.
              english: I’m being threatened.
            - target: Ich brauche einen Arzt.
              english: I need a doctor.
        - target: Ich komme!
          meaning: I’m coming!
    ambulance:
      intent: call_ambulance
      target: Rufen Sie einen Krankenwagen!
      english: Call an ambulance!
      responses:
        - target: Ich rufe sofort an.
          meaning: I’ll call right now.
        - target: Er ist schon unterwegs.
          meaning: It’s already on its way.
    police:
      intent: call_police
      target: Rufen Sie die Polizei!
      english: Call the police!
      responses:
        - target: Mache ich, bleiben Sie hier.
          meaning: I will; stay here.
        - target: Sind Sie verletzt?
          meaning: Are you hurt?
          answers:
            - target: Ja, ich brauche einen Arzt.
              english: Yes, I need a doctor.
            - target: Nein, ich bin nicht verletzt.
              english: No, I’m not hurt.
    fire:
      intent: report_fire
      target: Es brennt! Rufen Sie die Feuerwehr!
      english: Fire! Call the fire brigade!
      responses:
        - target: Alle raus hier!
          meaning: Everybody out!
        - target: Ist noch jemand drin?
          meaning: Is anyone still inside?
          answers:
            - target: Ja, da ist noch jemand drin!
              english: Yes, someone is still in there!
            - target: Nein, alle sind draußen.
              english: No, everyone is out.
            - target: Das weiß ich nicht.
              english: I don’t know.
    accident:
      target: Es gab einen Unfall.
      english: There’s been an accident.
      responses:
        - target: Wie viele Verletzte?
          meaning: How many are injured?
          answers:
            - target: '{people}.'
              english: '{people}.'
              slots: {people: person_count=1}
            - target: Niemand ist verletzt.
              english: Nobody is hurt.
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Wo ist das passiert?
          meaning: Where did it happen?
          answers:
            - target: Genau hier.
              english: Right here.
            - target: Ich zeige es Ihnen auf der Karte.
              english: I’ll show you on the map.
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
          answers:
            - target: Ich schicke Ihnen unseren Standort.
              english: I’ll send you our location.
            - target: Das weiß ich nicht.
              english: I don’t know.
    need-doctor:
      intent: need_doctor
      target: Ich brauche einen Arzt.
      english: I need a doctor.
      responses:
        - target: Ich rufe sofort einen.
          meaning: I’ll call one right away.
        - target: Brauchen Sie einen Krankenwagen?
          meaning: Do you need an ambulance?
          answers:
            - target: Ja, schnell!
              english: Yes, quickly!
            - target: Nein, ein Arzt reicht.
              english: No, a doctor is enough.
    state-emergency-location:
      intent: state_emergency_location
      target: Wir sind {address}.
      english: We’re {address}.
      slots: {address: at_address}
      responses:
        - target: Hilfe ist unterwegs.
          meaning: Help is on its way.
        - target: Jemand soll draußen auf uns warten.
          meaning: Have someone wait for us outside.
    report-accident:
      intent: report_accident
      target: Es gab einen Unfall. Jemand ist verletzt.
      english: There’s been an accident. Someone is hurt.
      responses:
        - target: Ich wähle sofort den Notruf.
          meaning: I’m calling the emergency number right now.
        - target: Ist die Person ansprechbar?
          meaning: Is the person responsive?
          answers:
            - target: Ja, sie reagiert.
              english: Yes, they’re responding.
            - target: Nein, sie reagiert nicht.
              english: No, they aren’t responding.
    phone:
      intent: ask_use_phone
      target: Darf ich Ihr Telefon benutzen? Es ist ein Notfall.
      english: May I use your phone? It’s an emergency.
      responses:
        - target: Hier, nehmen Sie.
          meaning: Here, take it.
        - target: Sagen Sie mir die Nummer.
          meaning: Tell me the number.
  Life in danger:
    not-breathing:
      intent: report_not_breathing
      target: Die Person atmet nicht.
      english: The person isn’t breathing.
      responses:
        - target: Drücken Sie fest und schnell auf die Mitte der Brust.
          meaning: Push hard and fast on the centre of the chest.
        - target: Ich hole den Defibrillator.
          meaning: I’ll get the defibrillator.
    ask-defibrillator:
      intent: ask_defibrillator
      target: Holen Sie einen Defibrillator!
      english: Get a defibrillator!
      responses:
        - target: Ich hole ihn. Machen Sie mit der Herzdruckmassage weiter!
          meaning: I’ll get it. Keep doing chest compressions!
        - target: Hier gibt es keinen, ich wähle den Notruf.
          meaning: There isn’t one here; I’m calling the emergency number.
    report-choking:
      intent: report_choking
      target: Jemand hat sich verschluckt und droht zu ersticken!
      english: Someone is choking!
      responses:
        - target: Ich wähle sofort den Notruf.
          meaning: I’m calling the emergency number right now.
        - target: Kann die Person noch husten?
          meaning: Can the person still cough?
          answers:
            - target: Ja, sie hustet.
              english: Yes, they’re coughing.
            - target: Nein, sie bekommt keine Luft.
              english: No, they can’t breathe.
    unconscious:
      intent: report_unconscious
      target: Hier ist jemand bewusstlos.
      english: Someone here is unconscious.
      responses:
        - target: Atmet die Person normal?
          meaning: Is the person breathing normally?
          answers:
            - target: Ja, sie atmet normal.
              english: Yes, they’re breathing normally.
            - target: Nein, sie atmet nicht normal.
              english: No, they aren’t breathing normally.
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Ich rufe den Notarzt.
          meaning: I’ll call the emergency doctor.
    breath:
      intent: report_cannot_breathe
      target: Ich bekomme keine Luft.
      english: I can’t breathe.
      responses:
        - target: Ich rufe den Rettungswagen.
          meaning: I’m calling an ambulance.
        - target: Haben Sie ein Spray dabei?
          meaning: Do you have an inhaler with you?
          answers:
            - target: Ja, in meiner Tasche.
              english: Yes, in my bag.
            - target: Nein.
              english: No.
    chest:
      intent: report_chest_pain
      target: Ich habe starke Schmerzen in der Brust.
      english: I have severe chest pain.
      responses:
        - target: Setzen Sie sich, ich wähle den Notruf.
          meaning: Sit down; I’m calling the emergency number.
        - target: Seit wann?
          meaning: Since when?
          answers:
            - target: Seit ein paar Minuten.
              english: For a few minutes.
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: since_duration=an_hour}
    stroke:
      intent: report_stroke
      target: Ich glaube, es ist ein Schlaganfall.
      english: I think it’s a stroke.
      responses:
        - target: Wann hat es angefangen?
          meaning: When did it start?
          answers:
            - target: Gerade eben.
              english: Just now.
            - target: Um {time}.
              english: At {time}.
              slots: {time: clock}
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Ich wähle sofort den Notruf.
          meaning: I’m calling the emergency number now.
    anaphylaxis:
      intent: report_anaphylaxis
      target: Das ist ein allergischer Schock. Wir brauchen Adrenalin.
      english: This is anaphylaxis. We need adrenaline.
      responses:
        - target: Wo ist die Notfallspritze?
          meaning: Where’s the emergency injector?
          answers:
            - target: In der Tasche.
              english: In the bag.
            - target: Wir haben keine.
              english: We don’t have one.
        - target: Der Notarzt kommt.
          meaning: The emergency doctor is coming.
    locate-adrenaline-pen:
      intent: locate_adrenaline_pen
      target: Mein Adrenalin-Pen ist in meiner Tasche.
      english: My adrenaline pen is in my bag.
      responses:
        - target: Ich habe ihn. Wohin muss ich spritzen?
          meaning: I’ve got it. Where do I inject it?
          answers:
            - target: Außen in den Oberschenkel.
              english: Into the outer thigh.
            - target: Geben Sie ihn mir.
              english: Give it to me.
        - target: Ich finde ihn nicht, ich wähle den Notruf.
          meaning: I can’t find it; I’m calling the emergency number.
    report-heavy-bleeding:
      intent: report_heavy_bleeding
      target: Jemand blutet stark.
      english: Someone is bleeding heavily.
      responses:
        - target: Drücken Sie fest auf die Wunde!
          meaning: Press hard on the wound!
        - target: Ich wähle sofort den Notruf.
          meaning: I’m calling the emergency number right now.
    report-drowning:
      intent: report_drowning
      target: Da ertrinkt jemand!
      english: Someone is drowning!
      responses:
        - target: Wo?
          meaning: Where?
          answers:
            - target: Da vorne im Wasser!
              english: There, in the water!
            - target: Kommen Sie mit!
              english: Come with me!
        - target: Ich hole den Rettungsring und rufe Hilfe.
          meaning: I’ll get the lifebuoy and call for help.
    report-seizure:
      intent: report_seizure
      target: Jemand hat einen Krampfanfall.
      english: Someone is having a seizure.
      responses:
        - target: Nicht festhalten, nur den Kopf schützen.
          meaning: Don’t hold them down; just protect their head.
        - target: Ich wähle sofort den Notruf.
          meaning: I’m calling the emergency number right now.
  Medical:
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
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, erst mal nur Zucker.
              english: No, just sugar for now.
    hospital:
      intent: ask_emergency_department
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
    report-asthma-attack:
      intent: report_asthma_attack
      target: Ich habe einen Asthmaanfall. Ich brauche mein Asthmaspray.
      english: I’m having an asthma attack. I need my inhaler.
      responses:
        - target: Wo ist es?
          meaning: Where is it?
          answers:
            - target: In meiner Tasche.
              english: In my bag.
            - target: Ich habe es nicht dabei.
              english: I don’t have it with me.
        - target: Bleiben Sie aufrecht sitzen, ich rufe Hilfe.
          meaning: Stay sitting upright; I’ll call for help.
    report-low-blood-sugar:
      intent: report_low_blood_sugar
      target: Ich habe Diabetes und bin unterzuckert. Ich brauche Zucker.
      english: I have diabetes and my blood sugar is low. I need sugar.
      responses:
        - target: Hier ist Traubenzucker.
          meaning: Here’s some glucose.
        - target: Setzen Sie sich, ich hole Saft.
          meaning: Sit down; I’ll get some juice.
    report-poisoning:
      intent: report_poisoning
      target: Mein Kind hat etwas Giftiges geschluckt.
      english: My child has swallowed something poisonous.
      responses:
        - target: Kein Erbrechen auslösen, ich wähle den Notruf.
          meaning: Don’t make them vomit; I’m calling the emergency number.
        - target: Was war es?
          meaning: What was it?
          answers:
            - target: Hier ist die Packung.
              english: Here’s the packet.
            - target: Das weiß ich nicht.
              english: I don’t know.
    report-fall:
      intent: report_fall
      target: Ich bin gestürzt und kann nicht aufstehen.
      english: I’ve fallen and can’t get up.
      responses:
        - target: Bleiben Sie liegen, ich rufe Hilfe.
          meaning: Stay lying down; I’ll call for help.
        - target: Wo tut es weh?
          meaning: Where does it hurt?
          answers:
            - target: '{part} tut weh.'
              english: '{part} hurts.'
              slots: {part: body_part=hip}
            - target: Genau hier.
              english: Right here.
    report-pregnancy-emergency:
      intent: report_pregnancy_emergency
      target: Ich bin schwanger und brauche dringend Hilfe.
      english: I’m pregnant and need urgent help.
      responses:
        - target: Ich wähle sofort den Notruf.
          meaning: I’m calling the emergency number right now.
        - target: Haben Sie Wehen oder Blutungen?
          meaning: Are you having contractions or bleeding?
          answers:
            - target: Ich habe Wehen.
              english: I’m having contractions.
            - target: Ich habe Blutungen.
              english: I’m bleeding.
            - target: Nein, aber starke Schmerzen.
              english: No, but I’m in severe pain.
    ask-person-ok:
      intent: ask_person_ok
      target: Ist alles in Ordnung? Brauchen Sie Hilfe?
      english: Are you all right? Do you need help?
      responses:
        - target: Danke, mir geht es gut.
          meaning: Thanks, I’m fine.
        - target: Bitte rufen Sie einen Krankenwagen.
          meaning: Please call an ambulance.
  In danger:
    say-leave-me-alone:
      intent: say_leave_me_alone
      target: Lassen Sie mich in Ruhe!
      english: Leave me alone!
      responses:
        - target: Schon gut, ich gehe ja.
          meaning: All right, I’m going.
        - target: Brauchen Sie Hilfe?
          meaning: Do you need help?
          answers:
            - target: Ja, rufen Sie die Polizei!
              english: Yes, call the police!
            - target: Danke, es geht schon.
              english: Thanks, I’m all right.
    say-do-not-touch:
      intent: say_do_not_touch
      target: Fassen Sie mich nicht an!
      english: Don’t touch me!
      responses:
        - target: Entschuldigung.
          meaning: Sorry.
        - target: Kommen Sie zu uns, wir helfen Ihnen.
          meaning: Come over to us; we’ll help you.
    followed:
      intent: report_being_followed
      target: Jemand verfolgt mich.
      english: Someone is following me.
      responses:
        - target: Kommen Sie hier rein.
          meaning: Come in here.
        - target: Ich rufe die Polizei.
          meaning: I’ll call the police.
    attacked:
      intent: report_assault
      target: Ich wurde angegriffen.
      english: I’ve been attacked.
      responses:
        - target: Hier sind Sie sicher.
          meaning: You’re safe here.
        - target: Brauchen Sie einen Arzt?
          meaning: Do you need a doctor?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, ich bin nicht verletzt.
              english: No, I’m not hurt.
    child:
      target: Mein Kind ist verschwunden.
      english: My child is missing.
      responses:
        - target: Wo haben Sie es zuletzt gesehen?
          meaning: Where did you last see your child?
          answers:
            - target: Genau hier.
              english: Right here.
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
        - target: Haben Sie ein Foto?
          meaning: Do you have a photo?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
    report-missing-son:
      intent: report_missing_son
      target: Ich finde meinen Sohn nicht.
      english: I can’t find my son.
      responses:
        - target: Wie sieht er aus?
          meaning: What does he look like?
          answers:
            - target: Hier ist ein Foto.
              english: Here’s a photo.
            - target: Seine Kleidung ist {colour}.
              english: His clothes are {colour}.
              slots: {colour: item_colour=blue}
        - target: Wir lassen ihn ausrufen.
          meaning: We’ll put out an announcement for him.
    report-missing-daughter:
      intent: report_missing_daughter
      target: Ich finde meine Tochter nicht.
      english: I can’t find my daughter.
      responses:
        - target: Wie sieht sie aus?
          meaning: What does she look like?
          answers:
            - target: Hier ist ein Foto.
              english: Here’s a photo.
            - target: Ihre Kleidung ist {colour}.
              english: Her clothes are {colour}.
              slots: {colour: item_colour=blue}
        - target: Wir lassen sie ausrufen.
          meaning: We’ll put out an announcement for her.
    shout-thief:
      intent: shout_thief
      target: Haltet den Dieb!
      english: Stop, thief!
      responses:
        - target: Er ist in diese Richtung gelaufen!
          meaning: He ran that way!
        - target: Ich rufe die Polizei.
          meaning: I’ll call the police.
    shout-warning:
      intent: shout_warning
      target: Vorsicht!
      english: Look out!
      responses:
        - target: Danke, das war knapp!
          meaning: Thanks, that was close!
        - target: Nichts passiert!
          meaning: No harm done!
    ask-evacuation-route:
      intent: ask_evacuation_route
      target: Müssen wir uns in Sicherheit bringen? Wohin sollen wir gehen?
      english: Do we need to evacuate? Where should we go?
      responses:
        - target: Ja, sofort. Kommen Sie mit!
          meaning: Yes, right now. Come with me!
        - target: Nein, bleiben Sie, wo Sie sind.
          meaning: No, stay where you are.
    ask-stay-for-safety:
      intent: ask_stay_for_safety
      target: Ich fühle mich nicht sicher. Kann ich hier bei Ihnen bleiben?
      english: I don’t feel safe. Can I stay here with you?
      responses:
        - target: Natürlich, bleiben Sie hier.
          meaning: Of course, stay here.
        - target: Soll ich die Polizei rufen?
          meaning: Shall I call the police?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, noch nicht.
              english: No, not yet.
  Police and losses:
    stolen:
      intent: report_stolen_item
      target: '{item} wurde gestohlen.'
      english: '{item} has been stolen.'
      slots: {item: my_item_nominative}
      responses:
        - target: Melden Sie das sofort der Polizei.
          meaning: Report it to the police at once.
        - target: Haben Sie den Dieb gesehen?
          meaning: Did you see the thief?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
    report:
      target: Ich möchte Anzeige erstatten.
      english: I’d like to report a crime.
      responses:
        - target: Worum geht es?
          meaning: What’s it about?
          answers:
            - target: Um einen Diebstahl.
              english: A theft.
            - target: Ich wurde angegriffen.
              english: I’ve been attacked.
        - target: Nehmen Sie bitte Platz.
          meaning: Please take a seat.
    passport:
      intent: report_lost_item
      target: Ich habe {item} verloren.
      english: I’ve lost {item}.
      slots: {item: my_item_accusative}
      responses:
        - target: Fragen Sie im Fundbüro oder bei der Polizei.
          meaning: Ask at lost property or the police.
        - target: Wo war das ungefähr?
          meaning: Roughly where was that?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
            - target: Das weiß ich nicht.
              english: I don’t know.
    interpreter:
      target: Ich brauche einen Dolmetscher.
      english: I need an interpreter.
      responses:
        - target: Für welche Sprache?
          meaning: For which language?
          answers:
            - target: Für Englisch.
              english: For English.
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Wir holen einen ans Telefon.
          meaning: We’ll get one on the phone.
    contact-embassy:
      intent: contact_embassy
      target: Ich muss meine Botschaft kontaktieren.
      english: I need to contact my embassy.
      responses:
        - target: Aus welchem Land kommen Sie?
          meaning: Which country are you from?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: from_country}
            - target: Hier ist mein Ausweis.
              english: Here’s my ID.
        - target: Ich suche Ihnen die Nummer heraus.
          meaning: I’ll look up the number for you.
