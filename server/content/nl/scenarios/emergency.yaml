note: >-
  Call 112 for an ambulance, the fire brigade or the police in both countries, and give your location first.
  For urgent care that is not life-threatening, ring a GP or the out-of-hours service: the “huisartsenpost” in
  the Netherlands, or 1733 in Belgium. In Flanders, accident and emergency is “de spoed”. Dutch sirens are
  tested at noon on the first Monday of the month.
sections:
  Getting help:
    help:
      target: Help!
      english: Help!
      responses:
        - target: Wat is er gebeurd?
          meaning: What’s happened?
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
      target: Er moet een ambulance komen.
      english: We need an ambulance.
      responses:
        - target: Die is onderweg.
          meaning: It’s on its way.
        - target: Wat is het adres?
          meaning: What’s the address?
    fire-call-fire:
      target: Brand! Bel de brandweer!
      english: Fire! Call the fire brigade!
      responses:
        - target: Iedereen naar buiten!
          meaning: Everyone outside!
        - target: Is er nog iemand binnen?
          meaning: Is anyone still inside?
    where-exactly:
      speakerRole: staff
      target: Waar bent u precies?
      english: Where exactly are you?
      responses:
        - target: Ik lees de straatnaam even voor.
          meaning: I’ll read out the street name.
        - target: Ik weet het niet.
          meaning: I don’t know.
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
          meaning: Where? Point!
        - target: Ik haal een reddingsboei.
          meaning: I’ll get a lifebuoy.
    been-accident:
      target: Er is een ongeluk gebeurd.
      english: There’s been an accident.
      responses:
        - target: Zijn er gewonden?
          meaning: Is anyone hurt?
        - target: Ga van de weg af.
          meaning: Get off the road.
  Medical:
    person-isn-breathing:
      target: Deze persoon ademt niet.
      english: This person isn’t breathing.
      responses:
        - target: Begin met reanimeren, ik bel.
          meaning: Start CPR, I’ll call.
        - target: Ik haal de defibrillator.
          meaning: I’ll get the defibrillator.
    chest-pain:
      target: Ik heb pijn op de borst.
      english: I have chest pain.
      responses:
        - target: Ga zitten, ik bel een ambulance.
          meaning: Sit down, I’m calling an ambulance.
        - target: Sinds wanneer?
          meaning: Since when?
    breathe:
      target: Ik krijg geen lucht.
      english: I can’t breathe.
      responses:
        - target: Blijf rechtop zitten, er komt hulp.
          meaning: Stay sitting up, help is coming.
        - target: Heeft u astma?
          meaning: Do you have asthma?
    having-severe-allergic:
      target: Ik heb een ernstige allergische reactie.
      english: I’m having a severe allergic reaction.
      responses:
        - target: Waar is uw adrenalinepen?
          meaning: Where’s your adrenaline pen?
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
    think-stroke:
      target: Ik denk dat het een beroerte is.
      english: I think it’s a stroke.
      responses:
        - target: Hoe laat begon het?
          meaning: What time did it start?
        - target: Ik bel direct één één twee.
          meaning: I’m calling 112 right now.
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
    need-doctor-urgently:
      target: Ik heb dringend een dokter nodig.
      english: I need a doctor urgently.
      responses:
        - target: Ik bel de huisartsenpost.
          meaning: I’ll ring the out-of-hours doctor.
        - target: Wat zijn de klachten?
          meaning: What are the symptoms?
    where-accident-emergency:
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
  Police:
    call-police:
      target: Bel de politie!
      english: Call the police!
      responses:
        - target: Doe ik, blijf hier.
          meaning: I will, stay here.
        - target: Bent u in gevaar?
          meaning: Are you in danger?
    lost-child:
      target: Ik ben mijn kind kwijt.
      english: I’ve lost my child.
      responses:
        - target: Heeft u een foto?
          meaning: Do you have a photo?
        - target: Waar heeft u uw kind voor het laatst gezien?
          meaning: Where did you last see your child?
    wallet-been-stolen:
      target: Mijn portemonnee is gestolen.
      english: My wallet has been stolen.
      responses:
        - target: Blokkeer meteen uw passen.
          meaning: Block your cards straight away.
        - target: Waar is het gebeurd?
          meaning: Where did it happen?
    want-report-crime:
      target: Ik wil aangifte doen.
      english: I want to report a crime.
      responses:
        - target: Dat kan op het bureau.
          meaning: You can do that at the police station.
        - target: Heeft u een tolk nodig?
          meaning: Do you need an interpreter?
    passport-gone:
      target: Mijn paspoort is weg.
      english: My passport is gone.
      responses:
        - target: Bel uw ambassade.
          meaning: Ring your embassy.
        - target: Verloren of gestolen?
          meaning: Lost or stolen?
    leave-alone:
      target: Laat me met rust!
      english: Leave me alone!
      responses:
        - target: Ik ga al.
          meaning: I’m going.
        - target: Heeft u hulp nodig?
          meaning: Do you need help?
    being-followed:
      target: Ik word gevolgd.
      english: I’m being followed.
      responses:
        - target: Kom maar binnen.
          meaning: Come inside.
        - target: Zal ik de politie bellen?
          meaning: Shall I call the police?
    use-phone:
      target: Mag ik uw telefoon gebruiken?
      english: May I use your phone?
      responses:
        - target: Ja, hier.
          meaning: Yes, here.
        - target: Ik bel wel voor u.
          meaning: I’ll call for you.
