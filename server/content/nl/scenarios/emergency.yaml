note: >-
  Call 112 for an ambulance, the fire brigade or the police, and give your location first. For urgent care that is not life-threatening,
  ring a GP or the out-of-hours service.
countryNotes:
  - countryCodes: [NL]
    text: >-
      The out-of-hours service is the “huisartsenpost”; ring before you go. Accident and emergency is the “spoedeisende hulp” (SEH).
  - countryCodes: [BE]
    text: >-
      Ring 1733 for the out-of-hours doctor; 101 also reaches the police. Accident and emergency is “de spoed”.
sections:
  Getting help:
    help:
      intent: shout_help
      target: Help!
      english: Help!
      responses:
        - target: Wat is er gebeurd?
          meaning: What’s happened?
          answers:
            - target: Er is iemand gewond.
              english: Someone is hurt.
            - target: Er is iemand ernstig ziek.
              english: Someone is seriously ill.
            - target: Ik ben in gevaar.
              english: I’m in danger.
        - target: Ik kom eraan!
          meaning: I’m coming!
    call-112:
      target: Bel één één twee!
      english: Call 112!
      responses:
        - target: Ik bel nu.
          meaning: I’m calling now.
        - target: Er is al gebeld.
          meaning: Someone has already called.
    need-ambulance:
      intent: call_ambulance
      target: Er moet een ambulance komen.
      english: We need an ambulance.
      responses:
        - target: Die is onderweg.
          meaning: It’s on its way.
        - target: Wat is het adres?
          meaning: What’s the address?
          answers:
            - target: We zijn op {address}.
              english: We’re at {address}.
              slots: {address: address}
            - target: Vlak bij {place}.
              english: Near {place}.
              slots: {place: place}
            - target: Dat weet ik niet.
              english: I don’t know.
    fire-call-fire:
      intent: report_fire
      target: Brand! Bel de brandweer!
      english: Fire! Call the fire brigade!
      responses:
        - target: Iedereen naar buiten!
          meaning: Everyone outside!
        - target: Is er nog iemand binnen?
          meaning: Is anyone still inside?
          answers:
            - target: Ja, er is nog iemand binnen!
              english: Yes, someone’s still inside!
            - target: Nee, iedereen is buiten.
              english: No, everyone’s out.
            - target: Dat weet ik niet.
              english: I don’t know.
    where-exactly:
      speakerRole: staff
      target: Waar bent u precies?
      english: Where exactly are you?
      responses:
        - target: Ik lees de straatnaam even voor.
          meaning: I’ll read out the street name.
        - target: Ik weet het niet.
          meaning: I don’t know.
        - target: Vlak bij {place}.
          meaning: Near {place}.
          slots: {place: place}
    police-fire-ambulance:
      speakerRole: staff
      target: Politie, brandweer of ambulance?
      english: Police, fire or ambulance?
      responses:
        - target: Ambulance, snel.
          meaning: Ambulance, quickly.
        - target: Politie, alstublieft.
          meaning: Police, please.
    someone-water:
      target: Er ligt iemand in het water!
      english: Someone’s in the water!
      responses:
        - target: Waar? Wijs het aan!
          meaning: Where? Show me!
          answers:
            - target: Daar!
              english: There!
            - target: Ik zie de persoon niet meer!
              english: I can’t see them any more!
        - target: Ik haal een reddingsboei.
          meaning: I’ll get a lifebuoy.
    been-accident:
      target: Er is een ongeluk gebeurd.
      english: There’s been an accident.
      responses:
        - target: Zijn er gewonden?
          meaning: Is anyone hurt?
          answers:
            - target: Ja, er is iemand gewond.
              english: Yes, someone is hurt.
            - target: Nee, niemand.
              english: No, nobody.
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Ga van de weg af.
          meaning: Get off the road.
    state-emergency-location:
      intent: state_emergency_location
      target: We zijn op {address}.
      english: We’re at {address}.
      slots: {address: address}
      responses:
        - target: Blijf daar, er komt hulp.
          meaning: Stay there, help is coming.
        - target: In welke plaats?
          meaning: In which town?
          answers:
            - target: In {city}.
              english: In {city}.
              slots: {city: town}
            - target: Dat weet ik niet.
              english: I don’t know.
    report-accident:
      intent: report_accident
      target: Er is een ongeluk gebeurd. Er is iemand gewond.
      english: There’s been an accident. Someone is hurt.
      responses:
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
        - target: Is de persoon bij bewustzijn?
          meaning: Is the person conscious?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    report-drowning:
      intent: report_drowning
      target: Er verdrinkt iemand!
      english: Someone is drowning!
      responses:
        - target: Ik bel één één twee!
          meaning: I’m calling 112!
        - target: Blijf wijzen, ik haal hulp!
          meaning: Keep pointing, I’ll get help!
    ask-use-phone:
      intent: ask_use_phone
      target: Mag ik uw telefoon gebruiken? Het is een noodgeval.
      english: May I use your phone? It’s an emergency.
      responses:
        - target: Ja, hier.
          meaning: Yes, here.
        - target: Ik bel wel voor u.
          meaning: I’ll call for you.
  Life at risk:
    person-isn-breathing:
      intent: report_not_breathing
      target: Deze persoon ademt niet.
      english: This person isn’t breathing.
      responses:
        - target: Begin met reanimeren, ik bel.
          meaning: Start CPR, I’ll call.
        - target: Ik haal de defibrillator.
          meaning: I’ll get the defibrillator.
    ask-defibrillator:
      intent: ask_defibrillator
      target: Haal een defibrillator, een AED!
      english: Get a defibrillator, an AED!
      responses:
        - target: Ik ga hem halen!
          meaning: I’ll go and get it!
        - target: Hier is er geen, ik bel één één twee.
          meaning: There isn’t one here, I’m calling 112.
    report-choking:
      intent: report_choking
      target: Er stikt iemand!
      english: Someone is choking!
      responses:
        - target: Ik kom helpen!
          meaning: I’m coming to help!
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
    report-unconscious:
      intent: report_unconscious
      target: Er is iemand bewusteloos.
      english: Someone is unconscious.
      responses:
        - target: Ademt de persoon normaal?
          meaning: Is the person breathing normally?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
    report-chest-pain:
      intent: report_chest_pain
      target: Ik heb hevige pijn op de borst.
      english: I have severe chest pain.
      responses:
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
        - target: Straalt het uit naar uw arm of kaak?
          meaning: Does it spread to your arm or jaw?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    breathe:
      intent: report_cannot_breathe
      target: Ik krijg geen lucht.
      english: I can’t breathe.
      responses:
        - target: Blijf rechtop zitten, er komt hulp.
          meaning: Stay sitting up, help is coming.
        - target: Heeft u astma?
          meaning: Do you have asthma?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    think-stroke:
      intent: report_stroke
      target: Ik denk dat het een beroerte is.
      english: I think it’s a stroke.
      responses:
        - target: Hoe laat begon het?
          meaning: What time did it start?
          answers:
            - target: Om {time}.
              english: At {time}.
              slots: {time: time}
            - target: Ongeveer {minutes} geleden.
              english: About {minutes} ago.
              slots: {minutes: minute_count}
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Ik bel direct één één twee.
          meaning: I’m calling 112 right now.
    report-seizure:
      intent: report_seizure
      target: Iemand heeft een epileptische aanval.
      english: Someone is having an epileptic seizure.
      responses:
        - target: Wanneer is het begonnen?
          meaning: When did it start?
          answers:
            - target: Net.
              english: Just now.
            - target: Ongeveer {minutes} geleden.
              english: About {minutes} ago.
              slots: {minutes: minute_count}
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
    report-anaphylaxis:
      intent: report_anaphylaxis
      target: Het is een ernstige allergische reactie. We hebben adrenaline nodig.
      english: It’s a severe allergic reaction. We need adrenaline.
      responses:
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
        - target: Is er een adrenalinepen?
          meaning: Is there an adrenaline pen?
          answers:
            - target: Ja, in de tas.
              english: Yes, in the bag.
            - target: Nee.
              english: No.
    locate-adrenaline-pen:
      intent: locate_adrenaline_pen
      target: Mijn adrenalinepen zit in mijn tas.
      english: My adrenaline pen is in my bag.
      responses:
        - target: Ik pak hem.
          meaning: I’ll get it.
        - target: Is dit hem?
          meaning: Is this it?
          answers:
            - target: Ja, in mijn bovenbeen, nu!
              english: Yes, into my thigh, now!
            - target: Nee.
              english: No.
    report-heavy-bleeding:
      intent: report_heavy_bleeding
      target: Iemand bloedt hevig.
      english: Someone is bleeding heavily.
      responses:
        - target: Druk hard op de wond.
          meaning: Press hard on the wound.
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
    report-poisoning:
      intent: report_poisoning
      target: Mijn kind heeft iets giftigs ingeslikt.
      english: My child has swallowed something poisonous.
      responses:
        - target: Heeft u de verpakking?
          meaning: Do you have the packaging?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee.
              english: No.
        - target: Niet laten braken, ik bel één één twee.
          meaning: Don’t make them vomit, I’m calling 112.
  Medical:
    chest-pain:
      target: Ik heb pijn op de borst.
      english: I have chest pain.
      responses:
        - target: Ga zitten, ik bel een ambulance.
          meaning: Sit down, I’m calling an ambulance.
        - target: Sinds wanneer?
          meaning: Since when?
          answers:
            - target: Sinds {time}.
              english: Since {time}.
              slots: {time: time}
            - target: Sinds gisteren.
              english: Since yesterday.
    having-severe-allergic:
      target: Ik heb een ernstige allergische reactie.
      english: I’m having a severe allergic reaction.
      responses:
        - target: Waar is uw adrenalinepen?
          meaning: Where’s your adrenaline pen?
          answers:
            - target: In mijn tas.
              english: In my bag.
            - target: Ik heb er geen.
              english: I don’t have one.
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
    bleeding-won-stop:
      target: Het bloeden stopt niet.
      english: The bleeding won’t stop.
      responses:
        - target: Druk hard op de wond.
          meaning: Press hard on the wound.
        - target: Ik haal verband en bel een ambulance.
          meaning: I’ll get a dressing and call an ambulance.
    diabetes-sugar-too:
      target: Ik heb diabetes en mijn bloedsuiker is te laag.
      english: I have diabetes and my blood sugar is too low.
      responses:
        - target: Hier, drink dit sap.
          meaning: Here, drink this juice.
        - target: Kunt u nog slikken?
          meaning: Can you still swallow?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    need-doctor-urgently:
      intent: need_doctor
      target: Ik heb dringend een dokter nodig.
      english: I need a doctor urgently.
      responses:
        - countryCodes: [NL]
          target: Ik bel de huisartsenpost.
          meaning: I’ll ring the out-of-hours doctor.
        - target: Wat zijn de klachten?
          meaning: What are the symptoms?
          answers:
            - target: Ik heb {symptom}.
              english: I have {symptom}.
              slots: {symptom: symptom}
            - target: Ik heb veel pijn.
              english: I’m in a lot of pain.
        - countryCodes: [BE]
          target: Ik bel de dokter van wacht.
          meaning: I’ll ring the doctor on call.
    where-accident-emergency:
      intent: ask_emergency_department
      countryCodes: [NL]
      target: Waar is de spoedeisende hulp?
      english: Where’s accident and emergency?
      responses:
        - target: Volg de rode borden.
          meaning: Follow the red signs.
        - target: Ik breng u erheen.
          meaning: I’ll take you there.
    where-hurt:
      speakerRole: staff
      target: Waar doet het pijn?
      english: Where does it hurt?
      responses:
        - target: Hier.
          meaning: Here.
        - target: Aan mijn hoofd.
          meaning: My head.
        - target: '{part}.'
          meaning: '{part}.'
          slots: {part: body_part}
    emergency-department-flanders:
      intent: ask_emergency_department
      countryCodes: [BE]
      target: Waar is de dichtstbijzijnde spoeddienst?
      english: Where’s the nearest emergency department?
      responses:
        - target: In het ziekenhuis, volg de borden met Spoed.
          meaning: At the hospital, follow the signs marked “Spoed”.
        - target: Dat is ver, ik bel een ambulance.
          meaning: It’s a long way, I’ll call an ambulance.
    report-asthma-attack:
      intent: report_asthma_attack
      target: Ik heb een astma-aanval. Ik heb mijn inhalator nodig.
      english: I’m having an asthma attack. I need my inhaler.
      responses:
        - target: Waar is die?
          meaning: Where is it?
          answers:
            - target: In mijn tas.
              english: In my bag.
            - target: Ik heb hem niet bij me.
              english: I don’t have it with me.
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
    report-low-blood-sugar:
      intent: report_low_blood_sugar
      target: Ik heb diabetes en mijn bloedsuiker is te laag. Ik heb suiker nodig.
      english: I have diabetes and my blood sugar is too low. I need sugar.
      responses:
        - target: Ik haal meteen iets met suiker.
          meaning: I’ll get something sugary right away.
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
    report-fall:
      intent: report_fall
      target: Ik ben gevallen en kan niet opstaan.
      english: I’ve fallen and can’t get up.
      responses:
        - target: Blijf liggen, ik haal hulp.
          meaning: Don’t get up, I’ll get help.
        - target: Heeft u uw hoofd gestoten?
          meaning: Did you hit your head?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    report-pregnancy-emergency:
      intent: report_pregnancy_emergency
      target: Ik ben zwanger en heb dringend hulp nodig.
      english: I’m pregnant and need urgent help.
      responses:
        - target: Hoeveel weken bent u zwanger?
          meaning: How many weeks pregnant are you?
          answers:
            - target: '{weeks}.'
              english: '{weeks}.'
              slots: {weeks: week_count}
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
  Police:
    call-police:
      intent: call_police
      target: Bel de politie!
      english: Call the police!
      responses:
        - target: Doe ik, blijf hier.
          meaning: I will, stay here.
        - target: Bent u in gevaar?
          meaning: Are you in danger?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nu niet meer.
              english: Not any more.
    want-report-crime:
      target: Ik wil aangifte doen.
      english: I want to report a crime.
      responses:
        - target: Dat kan op het bureau.
          meaning: You can do that at the police station.
        - target: Heeft u een tolk nodig?
          meaning: Do you need an interpreter?
          answers:
            - target: Ja, een tolk Engels.
              english: Yes, one who speaks English.
            - target: Nee, dank u.
              english: No, thank you.
    leave-alone:
      intent: say_leave_me_alone
      target: Laat me met rust!
      english: Leave me alone!
      responses:
        - target: Ik ga al.
          meaning: I’m going.
        - target: Heeft u hulp nodig?
          meaning: Do you need help?
          answers:
            - target: Ja, snel alstublieft!
              english: Yes, please hurry!
            - target: Nee, dank u.
              english: No, thank you.
    being-followed:
      intent: report_being_followed
      target: Ik word gevolgd.
      english: I’m being followed.
      responses:
        - target: Kom maar binnen.
          meaning: Come inside.
        - target: Zal ik de politie bellen?
          meaning: Shall I call the police?
          answers:
            - target: Ja, snel alstublieft!
              english: Yes, please hurry!
            - target: Nee, dank u.
              english: No, thank you.
    use-phone:
      target: Mag ik uw telefoon gebruiken?
      english: May I use your phone?
      responses:
        - target: Ja, hier.
          meaning: Yes, here.
        - target: Ik bel wel voor u.
          meaning: I’ll call for you.
    say-do-not-touch:
      intent: say_do_not_touch
      target: Raak me niet aan!
      english: Don’t touch me!
      responses:
        - target: Sorry, ik ga al.
          meaning: Sorry, I’m going.
        - target: Heeft u hulp nodig?
          meaning: Do you need help?
          answers:
            - target: Ja, snel alstublieft!
              english: Yes, please hurry!
            - target: Nee, dank u.
              english: No, thank you.
    report-assault:
      intent: report_assault
      target: Ik ben aangevallen.
      english: I’ve been attacked.
      responses:
        - target: Bent u gewond?
          meaning: Are you hurt?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Ik bel de politie.
          meaning: I’m calling the police.
    shout-thief:
      intent: shout_thief
      target: Houd de dief!
      english: Stop, thief!
      responses:
        - target: Welke kant op?
          meaning: Which way?
          answers:
            - target: Die kant op!
              english: That way!
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Ik bel de politie.
          meaning: I’m calling the police.
  Lost and stolen:
    lost-child:
      target: Ik ben mijn kind kwijt.
      english: I’ve lost my child.
      responses:
        - target: Heeft u een foto?
          meaning: Do you have a photo?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee.
              english: No.
        - target: Waar heeft u uw kind voor het laatst gezien?
          meaning: Where did you last see your child?
          answers:
            - target: Vlak bij {place}.
              english: Near {place}.
              slots: {place: place}
            - target: Hier.
              english: Here.
    report-missing-son:
      intent: report_missing_son
      target: Ik kan mijn zoon niet vinden.
      english: I can’t find my son.
      responses:
        - target: Hoe oud is hij?
          meaning: How old is he?
          answers:
            - target: Hij is {age} jaar.
              english: He’s {age}.
              slots: {age: child_age=5}
            - target: Nog geen jaar.
              english: Under a year old.
        - target: Heeft u een foto van hem?
          meaning: Do you have a photo of him?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee.
              english: No.
    report-missing-daughter:
      intent: report_missing_daughter
      target: Ik kan mijn dochter niet vinden.
      english: I can’t find my daughter.
      responses:
        - target: Hoe oud is ze?
          meaning: How old is she?
          answers:
            - target: Ze is {age} jaar.
              english: She’s {age}.
              slots: {age: child_age=5}
            - target: Nog geen jaar.
              english: Under a year old.
        - target: Heeft u een foto van haar?
          meaning: Do you have a photo of her?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee.
              english: No.
    wallet-been-stolen:
      target: Mijn portemonnee is gestolen.
      english: My wallet has been stolen.
      responses:
        - target: Blokkeer meteen uw passen.
          meaning: Block your cards straight away.
        - target: Waar is het gebeurd?
          meaning: Where did it happen?
          answers:
            - target: Vlak bij {place}.
              english: Near {place}.
              slots: {place: place}
            - target: Dat weet ik niet.
              english: I don’t know.
    passport-gone:
      target: Mijn paspoort is weg.
      english: My passport is gone.
      responses:
        - target: Bel uw ambassade.
          meaning: Ring your embassy.
        - target: Verloren of gestolen?
          meaning: Lost or stolen?
          answers:
            - target: Verloren.
              english: Lost.
            - target: Gestolen.
              english: Stolen.
            - target: Dat weet ik niet.
              english: I don’t know.
    report-stolen-item:
      intent: report_stolen_item
      target: Iemand heeft {item} gestolen.
      english: Someone has stolen {item}.
      slots: {item: belonging=wallet}
      responses:
        - target: Doe aangifte bij de politie.
          meaning: Report it to the police.
        - target: Wanneer is het gebeurd?
          meaning: When did it happen?
          answers:
            - target: Net.
              english: Just now.
            - target: Rond {time}.
              english: At about {time}.
              slots: {time: time=15:00}
    report-lost-item:
      intent: report_lost_item
      target: Ik ben {item} kwijt.
      english: I’ve lost {item}.
      slots: {item: belonging=passport}
      responses:
        - target: Vraag het bij gevonden voorwerpen.
          meaning: Ask at lost property.
        - target: Waar bent u het laatst geweest?
          meaning: Where was the last place you went?
          answers:
            - target: Vlak bij {place}.
              english: Near {place}.
              slots: {place: place}
            - target: Dat weet ik niet.
              english: I don’t know.
    contact-embassy:
      intent: contact_embassy
      target: Ik moet contact opnemen met mijn ambassade.
      english: I need to contact my embassy.
      responses:
        - target: Uit welk land komt u?
          meaning: Which country are you from?
          answers:
            - target: Uit {country}.
              english: From {country}.
              slots: {country: country}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Ik zoek het nummer voor u op.
          meaning: I’ll look up the number for you.
  Staying safe:
    shout-warning:
      intent: shout_warning
      target: Pas op!
      english: Look out!
      responses:
        - target: Dank u wel!
          meaning: Thank you!
        - target: Dat scheelde weinig!
          meaning: That was close!
    ask-person-ok:
      intent: ask_person_ok
      target: Gaat het? Heeft u hulp nodig?
      english: Are you all right? Do you need help?
      responses:
        - target: Het gaat wel, dank u.
          meaning: I’m all right, thank you.
        - target: Bel een ambulance, alstublieft.
          meaning: Please call an ambulance.
    ask-evacuation-route:
      intent: ask_evacuation_route
      target: Moeten we evacueren? Waar moeten we heen?
      english: Do we need to evacuate? Where should we go?
      responses:
        - target: Ja, volg mij.
          meaning: Yes, follow me.
        - target: Nee, blijf binnen en sluit ramen en deuren.
          meaning: No, stay inside and close the windows and doors.
    ask-stay-for-safety:
      intent: ask_stay_for_safety
      target: Ik voel me niet veilig. Mag ik hier bij u blijven?
      english: I don’t feel safe. Can I stay here with you?
      responses:
        - target: Natuurlijk, blijf maar hier.
          meaning: Of course, stay here.
        - target: Zal ik de politie bellen?
          meaning: Shall I call the police?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
