note: >-
  Call 112 for any emergency; its operators can handle English. The direct lines are 155 for an ambulance, 158 for the police and 150 for
  the fire service. Say where you are first, and do not hang up until you are told to.
sections:
  Calling for help:
    help:
      intent: shout_help
      target: Pomoc!
      english: Help!
      responses:
        - target: Co se stalo?
          meaning: What’s happened?
          answers:
            - target: Někdo je zraněný.
              english: Someone is hurt.
            - target: Je mi hodně špatně.
              english: I feel very ill.
            - target: Někdo mě napadl.
              english: Someone attacked me.
        - target: Už běžím!
          meaning: I’m coming!
    call-ambulance:
      intent: call_ambulance
      target: Zavolejte záchranku!
      english: Call an ambulance!
      responses:
        - target: Už volám.
          meaning: I’m calling now.
        - target: Sanitka je na cestě.
          meaning: The ambulance is on its way.
    call-police:
      intent: call_police
      target: Zavolejte policii!
      english: Call the police!
      responses:
        - target: Už tam volám.
          meaning: I’m calling them now.
        - target: Jste v bezpečí?
          meaning: Are you safe?
          answers:
            - target: Ano, teď už ano.
              english: Yes, I am now.
            - target: Ne, ať přijedou rychle!
              english: No, tell them to come quickly!
    fire:
      target: Hoří!
      english: Fire!
      responses:
        - target: Všichni ven!
          meaning: Everybody out!
        - target: Je někdo uvnitř?
          meaning: Is anyone inside?
          answers:
            - target: Ano, někdo tam je!
              english: Yes, someone is in there!
            - target: Ne, všichni jsou venku.
              english: No, everyone is out.
            - target: Nevím.
              english: I don’t know.
    where-exactly:
      speakerRole: staff
      target: Kde přesně jste?
      english: Where exactly are you?
      responses:
        - target: Přečtu vám název ulice.
          meaning: I’ll read you the street name.
        - target: Nevím, dám vám někoho místního.
          meaning: I don’t know. I’ll put a local on.
        - target: Jsem {address}.
          meaning: I’m {address}.
          slots: {address: at_address}
    been-accident:
      target: Stala se nehoda.
      english: There’s been an accident.
      responses:
        - target: Je někdo zraněný?
          meaning: Is anyone hurt?
          answers:
            - target: Ano, zavolejte záchranku!
              english: Yes, call an ambulance!
            - target: Ne, nikdo.
              english: No, nobody.
        - target: Kolik je tam lidí?
          meaning: How many people are there?
          answers:
            - target: Jeden člověk.
              english: One person.
            - target: Víc lidí.
              english: Several people.
            - target: Nevím.
              english: I don’t know.
    need-someone-who-speaks:
      target: Potřebuji někoho, kdo mluví anglicky.
      english: I need someone who speaks English.
      responses:
        - target: Nezavěšujte, přepojím vás.
          meaning: Don’t hang up. I’ll transfer you.
        - target: Seženu tlumočníka.
          meaning: I’ll get an interpreter.
    borrow-phone-urgent:
      intent: ask_use_phone
      target: Půjčíte mi telefon? Je to naléhavé.
      english: Can I borrow your phone? It’s urgent.
      responses:
        - target: Tady máte.
          meaning: Here you are.
        - target: Řekněte mi číslo, zavolám tam.
          meaning: Tell me the number and I’ll call.
    need-doctor:
      intent: need_doctor
      target: Potřebuji lékaře.
      english: I need a doctor.
      responses:
        - target: Mám zavolat záchranku?
          meaning: Shall I call an ambulance?
          answers:
            - target: Ano, rychle!
              english: Yes, quickly!
            - target: Ne, stačí mi pohotovost.
              english: No, the out-of-hours clinic will do.
        - target: Posaďte se, někoho seženu.
          meaning: Sit down. I’ll get someone.
    report-fire:
      intent: report_fire
      target: Hoří! Zavolejte hasiče!
      english: Fire! Call the fire brigade!
      responses:
        - target: Už volám, jděte ven!
          meaning: I’m calling. Get outside!
        - target: Hasiči už jedou.
          meaning: The fire brigade is on its way.
    report-accident:
      intent: report_accident
      target: Stala se nehoda a někdo je zraněný.
      english: There’s been an accident and someone is hurt.
      responses:
        - target: Volám záchranku.
          meaning: I’m calling an ambulance.
        - target: Je při vědomí?
          meaning: Is the person conscious?
          answers:
            - target: Ano, je při vědomí.
              english: Yes, conscious.
            - target: Ne, nereaguje.
              english: No, not responding.
    state-emergency-location:
      intent: state_emergency_location
      target: Jsme {address}.
      english: We’re {address}.
      slots: {address: at_address}
      responses:
        - target: Pomoc už je na cestě.
          meaning: Help is on its way.
        - target: Ve kterém patře?
          meaning: On which floor?
          answers:
            - target: V přízemí.
              english: On the ground floor.
            - target: '{floor}.'
              english: '{floor}.'
              slots: {floor: floor}
            - target: Jsme venku na ulici.
              english: We’re outside in the street.
  Life in danger:
    they-unconscious-not-breathing:
      intent: report_not_breathing
      target: Je v bezvědomí a nedýchá.
      english: They’re unconscious and not breathing.
      responses:
        - target: Stlačujte hrudník, rychle a silně.
          meaning: Press on the chest, fast and hard.
        - target: Běžím pro defibrilátor.
          meaning: I’m running for the defibrillator.
    ask-defibrillator:
      intent: ask_defibrillator
      target: Přineste defibrilátor!
      english: Get a defibrillator!
      responses:
        - target: Běžím pro něj!
          meaning: I’m running to get it!
        - target: Tady žádný není, volám záchranku.
          meaning: There isn’t one here. I’m calling an ambulance.
    report-unconscious:
      intent: report_unconscious
      target: Někdo je v bezvědomí.
      english: Someone is unconscious.
      responses:
        - target: Dýchá normálně?
          meaning: Is the person breathing normally?
          answers:
            - target: Ano, dýchá normálně.
              english: Yes, breathing normally.
            - target: Ne, nedýchá!
              english: No, not breathing!
            - target: Dýchá divně, jen lapá po dechu.
              english: Breathing oddly, only gasping.
        - target: Volám záchranku.
          meaning: I’m calling an ambulance.
    report-choking:
      intent: report_choking
      target: Někdo se dusí!
      english: Someone is choking!
      responses:
        - target: Může kašlat?
          meaning: Can the person cough?
          answers:
            - target: Ano, kašle.
              english: Yes, they’re coughing.
            - target: Ne, nemůže se nadechnout!
              english: No, they can’t breathe in!
        - target: Pusťte mě tam, umím první pomoc.
          meaning: Let me through. I know first aid.
    report-chest-pain:
      intent: report_chest_pain
      target: Mám silnou bolest na hrudi.
      english: I have severe chest pain.
      responses:
        - target: Nikam nechoďte, volám záchranku.
          meaning: Don’t go anywhere. I’m calling an ambulance.
        - target: Léčíte se se srdcem?
          meaning: Are you being treated for a heart condition?
          answers:
            - target: Ano.
              english: Yes.
            - target: Ne.
              english: No.
    report-anaphylaxis:
      intent: report_anaphylaxis
      target: Je to těžká alergická reakce. Potřebujeme adrenalin.
      english: It’s a severe allergic reaction. We need adrenaline.
      responses:
        - target: Volám záchranku.
          meaning: I’m calling an ambulance.
        - target: Máte adrenalinové pero?
          meaning: Do you have an adrenaline pen?
          answers:
            - target: Ano, je v tašce.
              english: Yes, it’s in the bag.
            - target: Ne, nemáme.
              english: No, we don’t.
            - target: Už jsme ho použili.
              english: We’ve already used it.
    adrenaline-pen-bag:
      intent: locate_adrenaline_pen
      target: Adrenalinové pero mám v tašce.
      english: My adrenaline pen is in my bag.
      responses:
        - target: Mám ho. Do stehna?
          meaning: I’ve got it. Into the thigh?
          answers:
            - target: Ano, do vnější strany stehna.
              english: Yes, into the outer thigh.
            - target: Dejte mi ho, zvládnu to.
              english: Give it to me. I can do it.
        - target: Ve které kapse?
          meaning: In which pocket?
          answers:
            - target: V přední kapse.
              english: In the front pocket.
            - target: Uvnitř, všechno vysypte.
              english: Inside. Tip everything out.
    breathe:
      intent: report_cannot_breathe
      target: Nemůžu dýchat.
      english: I can’t breathe.
      responses:
        - target: Máte inhalátor?
          meaning: Do you have an inhaler?
          answers:
            - target: Ano, v tašce.
              english: Yes, in my bag.
            - target: Ne, zavolejte záchranku!
              english: No, call an ambulance!
        - target: Zůstaňte sedět, volám pomoc.
          meaning: Stay seated. I’m calling for help.
    think-stroke:
      intent: report_stroke
      target: Myslím, že je to mrtvice.
      english: I think it’s a stroke.
      responses:
        - target: Kdy to začalo?
          meaning: When did it start?
          answers:
            - target: Před chvílí.
              english: A moment ago.
            - target: '{day} {time}.'
              english: '{day} {time}.'
              slots: {day: past_day, time: at_time=15:00}
            - target: Nevím.
              english: I don’t know.
        - target: Nedávejte nic k jídlu ani k pití.
          meaning: Give nothing to eat or drink.
    bleeding-heavily:
      intent: report_heavy_bleeding
      target: Hodně to krvácí.
      english: It’s bleeding heavily.
      responses:
        - target: Pevně na to tlačte.
          meaning: Press on it firmly.
        - target: Nesu lékárničku.
          meaning: I’m bringing the first-aid kit.
    report-drowning:
      intent: report_drowning
      target: Někdo se topí!
      english: Someone is drowning!
      responses:
        - target: Kde? Ukažte mi to!
          meaning: Where? Show me!
        - target: Volám záchranáře!
          meaning: I’m calling the rescue service!
    report-poisoning:
      intent: report_poisoning
      target: Moje dítě spolklo něco jedovatého.
      english: My child has swallowed something poisonous.
      responses:
        - target: Co to bylo?
          meaning: What was it?
          answers:
            - target: Tohle, tady je obal.
              english: This. Here’s the packet.
            - target: Nějaká rostlina nebo houba.
              english: Some plant or mushroom.
            - target: Nevím.
              english: I don’t know.
        - target: Nevyvolávejte zvracení, volám záchranku.
          meaning: Don’t make the child vomit. I’m calling an ambulance.
  Medical:
    chest-pain:
      target: Bolí mě na hrudi.
      english: I have chest pain.
      responses:
        - target: Sedněte si, volám záchranku.
          meaning: Sit down. I’m calling an ambulance.
        - target: Jak dlouho už?
          meaning: For how long?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration}
            - target: Právě to začalo.
              english: It has just started.
    having-severe-allergic-reaction:
      target: Mám silnou alergickou reakci.
      english: I’m having a severe allergic reaction.
      responses:
        - target: Máte u sebe adrenalin?
          meaning: Do you have adrenaline with you?
          answers:
            - target: Ano, v tašce.
              english: Yes, in my bag.
            - target: Ne, zavolejte záchranku!
              english: No, call an ambulance!
        - target: Hned volám sanitku.
          meaning: I’m calling an ambulance now.
    diabetes-need-sugar:
      target: Mám cukrovku a potřebuji cukr.
      english: I have diabetes and need sugar.
      responses:
        - target: Tady je džus.
          meaning: Here’s some juice.
        - target: Mám zavolat lékaře?
          meaning: Shall I call a doctor?
          answers:
            - target: Ano, zavolejte záchranku.
              english: Yes, call an ambulance.
            - target: Ano, pokud se to nezlepší.
              english: Yes, if it doesn’t get better.
    where-nearest-emergency-department:
      intent: ask_emergency_department
      target: Kde je nejbližší pohotovost?
      english: Where is the nearest emergency department?
      responses:
        - target: V nemocnici, odvezu vás.
          meaning: At the hospital. I’ll drive you.
        - target: Pro dospělé, nebo pro děti?
          meaning: For adults or children?
          answers:
            - target: Pro dospělé.
              english: For adults.
            - target: Pro děti.
              english: For children.
    where-hurt:
      speakerRole: staff
      target: Kde vás to bolí?
      english: Where does it hurt?
      responses:
        - target: Tady.
          meaning: Here.
        - target: Bolí mě {part}.
          meaning: My {part} hurts.
          slots: {part: body_part}
    health-insurance:
      speakerRole: staff
      target: Máte zdravotní pojištění?
      english: Do you have health insurance?
      responses:
        - target: Ano, tady je kartička.
          meaning: Yes, here’s the card.
        - target: Mám cestovní pojištění.
          meaning: I have travel insurance.
    report-seizure:
      intent: report_seizure
      target: Někdo má záchvat s křečemi.
      english: Someone is having a seizure.
      responses:
        - target: Jak dlouho to trvá?
          meaning: How long has it been going on?
          answers:
            - target: Právě to začalo.
              english: It has just started.
            - target: Déle než pět minut.
              english: More than five minutes.
        - target: Nic nedávejte do úst, volám záchranku.
          meaning: Don’t put anything in the mouth. I’m calling an ambulance.
    report-asthma-attack:
      intent: report_asthma_attack
      target: Mám astmatický záchvat. Potřebuji svůj inhalátor.
      english: I’m having an asthma attack. I need my inhaler.
      responses:
        - target: Kde ho máte?
          meaning: Where is it?
          answers:
            - target: V tašce.
              english: In my bag.
            - target: Nemám ho tu, volejte záchranku.
              english: I don’t have it here. Call an ambulance.
        - target: Zůstaňte sedět, volám záchranku.
          meaning: Stay sitting up. I’m calling an ambulance.
    report-low-blood-sugar:
      intent: report_low_blood_sugar
      target: Mám cukrovku a klesla mi hladina cukru. Potřebuji cukr nebo sladké pití.
      english: I have diabetes and my blood sugar has dropped. I need sugar or a sweet drink.
      responses:
        - target: Tady máte džus.
          meaning: Here’s some juice.
        - target: Sedněte si, hned přinesu cukr.
          meaning: Sit down. I’ll bring sugar right away.
    report-fall:
      intent: report_fall
      target: Upadl jsem a nemůžu vstát.
      feminineForm: Upadla jsem a nemůžu vstát.
      english: I’ve fallen and can’t get up.
      responses:
        - target: Nehýbejte se, zavolám pomoc.
          meaning: Don’t move. I’ll call for help.
        - target: Co vás bolí?
          meaning: What hurts?
          answers:
            - target: Bolí mě {part}.
              english: My {part} hurts.
              slots: {part: body_part=hip}
            - target: Nic, jen nemůžu vstát.
              english: Nothing. I just can’t get up.
    report-pregnancy-emergency:
      intent: report_pregnancy_emergency
      target: Jsem těhotná a potřebuji rychle pomoc.
      english: I’m pregnant and need urgent help.
      responses:
        - target: Volám záchranku.
          meaning: I’m calling an ambulance.
        - target: Co se děje?
          meaning: What’s wrong?
          answers:
            - target: Krvácím.
              english: I’m bleeding.
            - target: Praskla mi voda.
              english: My waters have broken.
            - target: Mám silné bolesti.
              english: I’m in severe pain.
    ask-person-ok:
      intent: ask_person_ok
      target: Jste v pořádku? Potřebujete pomoc?
      english: Are you all right? Do you need help?
      responses:
        - target: Nic mi není, děkuji.
          meaning: I’m fine, thank you.
        - target: Zavolejte sanitku.
          meaning: Call an ambulance.
  Danger:
    leave-alone:
      intent: say_leave_me_alone
      target: Nechte mě být!
      english: Leave me alone!
      responses:
        - target: Dobře, už jdu.
          meaning: All right, I’m going.
        - target: Obtěžuje vás někdo?
          meaning: Is someone bothering you?
          answers:
            - target: Ano, pomozte mi, prosím.
              english: Yes, please help me.
            - target: Už je to dobré, děkuji.
              english: It’s all right now, thank you.
    say-do-not-touch:
      intent: say_do_not_touch
      target: Nesahejte na mě!
      english: Don’t touch me!
      responses:
        - target: Promiňte, už odcházím.
          meaning: Sorry, I’m leaving.
        - target: Pojďte k nám, zavoláme policii.
          meaning: Come over to us. We’ll call the police.
    someone-following:
      intent: report_being_followed
      target: Někdo mě sleduje.
      english: Someone is following me.
      responses:
        - target: Pojďte dovnitř.
          meaning: Come inside.
        - target: Zůstanu s vámi.
          meaning: I’ll stay with you.
    someone-attacked:
      intent: report_assault
      target: Někdo mě napadl.
      english: Someone attacked me.
      responses:
        - target: Potřebujete lékaře?
          meaning: Do you need a doctor?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, zavolejte policii.
              english: No, call the police.
        - target: Jak vypadal?
          meaning: What did he look like?
          answers:
            - target: Popíšu ho policii.
              english: I’ll describe him to the police.
            - target: Nevím, bylo to moc rychlé.
              english: I don’t know. It was too quick.
    shout-thief:
      intent: shout_thief
      target: Chyťte zloděje!
      english: Stop, thief!
      responses:
        - target: Běžel tamtudy!
          meaning: He ran that way!
        - target: Volám policii.
          meaning: I’m calling the police.
    child-missing:
      target: Ztratilo se mi dítě.
      english: My child is missing.
      responses:
        - target: Co má na sobě?
          meaning: What is the child wearing?
          answers:
            - target: Má {colour} bundu.
              english: The jacket is {colour}.
              slots: {colour: colour=red}
            - target: Ukážu vám fotku.
              english: I’ll show you a photo.
        - target: Máte fotku?
          meaning: Do you have a photo?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ne, nemám.
              english: No, I don’t.
    report-missing-son:
      intent: report_missing_son
      target: Nemůžu najít svého syna.
      english: I can’t find my son.
      responses:
        - target: Kolik mu je?
          meaning: How old is he?
          answers:
            - target: '{age}.'
              english: '{age}.'
              slots: {age: child_age}
            - target: Ukážu vám fotku.
              english: I’ll show you a photo.
        - target: Necháme ho vyhlásit a zavoláme policii.
          meaning: We’ll put out an announcement for him and call the police.
    report-missing-daughter:
      intent: report_missing_daughter
      target: Nemůžu najít svou dceru.
      english: I can’t find my daughter.
      responses:
        - target: Kolik jí je?
          meaning: How old is she?
          answers:
            - target: '{age}.'
              english: '{age}.'
              slots: {age: child_age}
            - target: Ukážu vám fotku.
              english: I’ll show you a photo.
        - target: Necháme ji vyhlásit a zavoláme policii.
          meaning: We’ll put out an announcement for her and call the police.
    shout-warning:
      intent: shout_warning
      target: Pozor!
      english: Look out!
      responses:
        - target: Díky, to bylo o fous!
          meaning: Thanks, that was close!
        - target: Všichni zpátky!
          meaning: Everyone, get back!
    ask-evacuation-route:
      intent: ask_evacuation_route
      target: Musíme se evakuovat? Kam máme jít?
      english: Do we need to evacuate? Where should we go?
      responses:
        - target: Ano, pojďte za mnou.
          meaning: Yes, follow me.
        - target: Ne, zůstaňte uvnitř.
          meaning: No, stay inside.
    ask-stay-for-safety:
      intent: ask_stay_for_safety
      target: Necítím se v bezpečí. Můžu zůstat tady s vámi?
      english: I don’t feel safe. Can I stay here with you?
      responses:
        - target: Samozřejmě, zůstaňte tady.
          meaning: Of course, stay here.
        - target: Zavolám policii.
          meaning: I’ll call the police.
  Police and loss:
    wallet-has-been-stolen:
      intent: report_stolen_item
      target: Ukradli mi {item}.
      english: Someone has stolen {item}.
      slots: {item: belonging}
      responses:
        - target: Kde a kdy?
          meaning: Where and when?
          answers:
            - target: Tady, před chvílí.
              english: Here, a moment ago.
            - target: '{place}, {day} {time}.'
              english: '{place}, {day} {time}.'
              slots: {place: near_place, day: past_day, time: at_time=15:00}
        - target: Nahlaste to hned na policii.
          meaning: Report it to the police right away.
    lost-passport:
      intent: report_lost_item
      target: Ztratil jsem {item}.
      feminineForm: Ztratila jsem {item}.
      english: I’ve lost {item}.
      slots: {item: belonging=passport}
      responses:
        - target: Nahlaste to na policii.
          meaning: Report it to the police.
        - target: Kde se to mohlo stát?
          meaning: Where might it have happened?
          answers:
            - target: Asi {place}.
              english: Probably {place}.
              slots: {place: near_place}
            - target: Nevím.
              english: I don’t know.
    need-police-report-insurer:
      target: Potřebuji policejní protokol pro pojišťovnu.
      english: I need a police report for my insurer.
      responses:
        - target: Sepíšeme ho na služebně.
          meaning: We’ll write it at the station.
        - target: Musíme počkat na tlumočníka.
          meaning: We have to wait for an interpreter.
    want-speak-embassy:
      intent: contact_embassy
      target: Chci kontaktovat své velvyslanectví.
      english: I want to contact my embassy.
      responses:
        - target: Ze které jste země?
          meaning: Which country are you from?
          answers:
            - target: Jsem {country}.
              english: I’m {country}.
              slots: {country: from_country}
            - target: Tady je můj doklad.
              english: Here’s my ID.
        - target: Najdu vám číslo.
          meaning: I’ll find you the number.
