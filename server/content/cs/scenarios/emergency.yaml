note: Call 112 for any emergency; its operators can handle English. The direct lines are 155 for an ambulance, 158 for the police and 150 for the fire service. Say where you are first, and do not hang up until you are told to.
sections:
  Calling for help:
    help:
      target: Pomoc!
      english: Help!
      responses:
        - target: Co se stalo?
          meaning: What’s happened?
        - target: Už běžím!
          meaning: I’m coming!
    call-ambulance:
      target: Zavolejte záchranku!
      english: Call an ambulance!
      responses:
        - target: Už volám.
          meaning: I’m calling now.
        - target: Sanitka je na cestě.
          meaning: The ambulance is on its way.
    call-police:
      target: Zavolejte policii!
      english: Call the police!
      responses:
        - target: Už tam volám.
          meaning: I’m calling them now.
        - target: Jste v bezpečí?
          meaning: Are you safe?
    fire:
      target: Hoří!
      english: Fire!
      responses:
        - target: Všichni ven!
          meaning: Everybody out!
        - target: Je někdo uvnitř?
          meaning: Is anyone inside?
    where-exactly:
      speakerRole: staff
      target: Kde přesně jste?
      english: Where exactly are you?
      responses:
        - target: Přečtu vám název ulice.
          meaning: I’ll read you the street name.
        - target: Nevím, dám vám někoho místního.
          meaning: I don’t know. I’ll put a local on.
    been-accident:
      target: Stala se nehoda.
      english: There’s been an accident.
      responses:
        - target: Je někdo zraněný?
          meaning: Is anyone hurt?
        - target: Kolik je tam lidí?
          meaning: How many people are there?
    need-someone-who-speaks:
      target: Potřebuji někoho, kdo mluví anglicky.
      english: I need someone who speaks English.
      responses:
        - target: Nezavěšujte, přepojím vás.
          meaning: Don’t hang up. I’ll transfer you.
        - target: Seženu tlumočníka.
          meaning: I’ll get an interpreter.
    borrow-phone-urgent:
      target: Půjčíte mi telefon? Je to naléhavé.
      english: Can I borrow your phone? It’s urgent.
      responses:
        - target: Tady máte.
          meaning: Here you are.
        - target: Řekněte mi číslo, zavolám tam.
          meaning: Tell me the number and I’ll call.
  Medical:
    they-unconscious-not-breathing:
      target: Je v bezvědomí a nedýchá.
      english: They’re unconscious and not breathing.
      responses:
        - target: Stlačujte hrudník, rychle a silně.
          meaning: Press on the chest, fast and hard.
        - target: Běžím pro defibrilátor.
          meaning: I’m running for the defibrillator.
    chest-pain:
      target: Bolí mě na hrudi.
      english: I have chest pain.
      responses:
        - target: Sedněte si, volám záchranku.
          meaning: Sit down. I’m calling an ambulance.
        - target: Jak dlouho už?
          meaning: For how long?
    breathe:
      target: Nemůžu dýchat.
      english: I can’t breathe.
      responses:
        - target: Máte inhalátor?
          meaning: Do you have an inhaler?
        - target: Zůstaňte sedět, volám pomoc.
          meaning: Stay seated. I’m calling for help.
    having-severe-allergic-reaction:
      target: Mám silnou alergickou reakci.
      english: I’m having a severe allergic reaction.
      responses:
        - target: Máte u sebe adrenalin?
          meaning: Do you have adrenaline with you?
        - target: Hned volám sanitku.
          meaning: I’m calling an ambulance now.
    adrenaline-pen-bag:
      target: Adrenalinové pero mám v tašce.
      english: My adrenaline pen is in my bag.
      responses:
        - target: Mám ho. Do stehna?
          meaning: I’ve got it. Into the thigh?
        - target: Ve které kapse?
          meaning: In which pocket?
    think-stroke:
      target: Myslím, že je to mrtvice.
      english: I think it’s a stroke.
      responses:
        - target: Kdy to začalo?
          meaning: When did it start?
        - target: Nedávejte nic k jídlu ani k pití.
          meaning: Give nothing to eat or drink.
    bleeding-heavily:
      target: Hodně to krvácí.
      english: It’s bleeding heavily.
      responses:
        - target: Pevně na to tlačte.
          meaning: Press on it firmly.
        - target: Nesu lékárničku.
          meaning: I’m bringing the first-aid kit.
    diabetes-need-sugar:
      target: Mám cukrovku a potřebuji cukr.
      english: I have diabetes and need sugar.
      responses:
        - target: Tady je džus.
          meaning: Here’s some juice.
        - target: Mám zavolat lékaře?
          meaning: Shall I call a doctor?
    where-nearest-emergency-department:
      target: Kde je nejbližší pohotovost?
      english: Where is the nearest emergency department?
      responses:
        - target: V nemocnici, odvezu vás.
          meaning: At the hospital. I’ll drive you.
        - target: Pro dospělé, nebo pro děti?
          meaning: For adults or children?
    where-hurt:
      speakerRole: staff
      target: Kde vás to bolí?
      english: Where does it hurt?
      responses:
        - target: Tady.
          meaning: Here.
        - target: Bolí mě břicho.
          meaning: My stomach hurts.
    health-insurance:
      speakerRole: staff
      target: Máte zdravotní pojištění?
      english: Do you have health insurance?
      responses:
        - target: Ano, tady je kartička.
          meaning: Yes, here’s the card.
        - target: Mám cestovní pojištění.
          meaning: I have travel insurance.
  Police and loss:
    child-missing:
      target: Ztratilo se mi dítě.
      english: My child is missing.
      responses:
        - target: Co má na sobě?
          meaning: What is the child wearing?
        - target: Máte fotku?
          meaning: Do you have a photo?
    wallet-has-been-stolen:
      target: Ukradli mi peněženku.
      english: My wallet has been stolen.
      responses:
        - target: Kde a kdy?
          meaning: Where and when?
        - target: Hned si zablokujte karty.
          meaning: Block your cards right away.
    lost-passport:
      target: Ztratil jsem pas.
      feminineForm: Ztratila jsem pas.
      english: I’ve lost my passport.
      responses:
        - target: Nahlaste to na policii.
          meaning: Report it to the police.
        - target: Máte jeho kopii?
          meaning: Do you have a copy?
    someone-attacked:
      target: Někdo mě napadl.
      english: Someone attacked me.
      responses:
        - target: Potřebujete lékaře?
          meaning: Do you need a doctor?
        - target: Jak vypadal?
          meaning: What did he look like?
    someone-following:
      target: Někdo mě sleduje.
      english: Someone is following me.
      responses:
        - target: Pojďte dovnitř.
          meaning: Come inside.
        - target: Zůstanu s vámi.
          meaning: I’ll stay with you.
    leave-alone:
      target: Nechte mě být!
      english: Leave me alone!
      responses:
        - target: Dobře, už jdu.
          meaning: All right, I’m going.
        - target: Obtěžuje vás někdo?
          meaning: Is someone bothering you?
    need-police-report-insurer:
      target: Potřebuji policejní protokol pro pojišťovnu.
      english: I need a police report for my insurer.
      responses:
        - target: Sepíšeme ho na služebně.
          meaning: We’ll write it at the station.
        - target: Musíme počkat na tlumočníka.
          meaning: We have to wait for an interpreter.
    want-speak-embassy:
      target: Chci kontaktovat své velvyslanectví.
      english: I want to contact my embassy.
      responses:
        - target: Z které jste země?
          meaning: Which country are you from?
        - target: Najdu vám číslo.
          meaning: I’ll find you the number.
