note: >-
  Report crimes to the state police, “Policie ČR”, on 158; the municipal “městská policie” deals with parking and public order. Take your
  passport, ask for an interpreter and allow a few hours. Do not sign what you cannot read, and leave with written confirmation and its
  reference number.
sections:
  At the station:
    what-happened:
      speakerRole: staff
      target: Co se stalo?
      english: What happened?
      responses:
        - target: Ukradli mi {item}.
          meaning: Someone has stolen {item}.
          slots: {item: belonging}
        - target: Někdo mě napadl.
          meaning: Someone attacked me.
    ask-police-station:
      intent: ask_police_station
      target: Kde je policejní stanice?
      english: Where’s the police station?
      responses:
        - target: Za náměstím, vedle pošty.
          meaning: Beyond the square, next to the post office.
        - target: Je to daleko, radši tam zavolejte.
          meaning: It’s a long way. Better ring them.
    report-theft:
      intent: report_theft
      target: Chci nahlásit krádež.
      english: I’d like to report a theft.
      responses:
        - target: Co vám ukradli?
          meaning: What was stolen?
          answers:
            - target: '{item}.'
              english: '{item}.'
              slots: {item: belonging}
            - target: Víc věcí, sepíšu vám je.
              english: Several things. I’ll list them for you.
        - target: Posaďte se, kolega to s vámi sepíše.
          meaning: Take a seat. A colleague will take your statement.
    report-car-break-in:
      intent: report_car_break_in
      target: Vykradli mi auto.
      english: My car has been broken into.
      responses:
        - target: Kde stojí?
          meaning: Where is it parked?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
            - target: '{address}.'
              english: '{address}.'
              slots: {address: at_address}
        - target: Na nic nesahejte, pošleme hlídku.
          meaning: Don’t touch anything. We’ll send a patrol.
    report-scam:
      intent: report_scam
      target: Někdo mě podvedl.
      english: I’ve been scammed.
      responses:
        - target: O jakou částku jde?
          meaning: How much money is involved?
          answers:
            - target: Je to asi {sum}.
              english: It’s about {sum}.
              slots: {sum: large_sum}
            - target: Přesně nevím.
              english: I don’t know exactly.
        - target: Ukažte mi doklady nebo zprávy, které máte.
          meaning: Show me any receipts or messages you have.
    report-sexual-assault:
      intent: report_sexual_assault
      target: Někdo mě sexuálně napadl.
      english: I’ve been sexually assaulted.
      responses:
        - target: Tady jste v bezpečí. Zavoláme lékaře a tlumočníka.
          meaning: You’re safe here. We’ll call a doctor and an interpreter.
        - target: Chcete mluvit se ženou, nebo s mužem?
          meaning: Would you like to speak to a woman or a man?
          answers:
            - target: Se ženou.
              english: A woman.
            - target: S mužem.
              english: A man.
            - target: To je jedno.
              english: I don’t mind.
    ask-female-officer:
      intent: ask_female_officer
      target: Můžu mluvit s policistkou?
      english: Could I speak to a female officer?
      responses:
        - target: Ano, hned ji zavolám.
          meaning: Yes, I’ll call her now.
        - target: Musí přijet, chvíli to potrvá.
          meaning: She has to come over. It’ll take a while.
    ask-interpreter:
      intent: ask_interpreter
      target: Potřebuji tlumočníka.
      english: I need an interpreter.
      responses:
        - target: Na jaký jazyk?
          meaning: For which language?
          answers:
            - target: Na angličtinu.
              english: English.
            - target: Napíšu vám to.
              english: I’ll write it down for you.
        - target: Zavoláme ho, ale budete muset počkat.
          meaning: We’ll call one, but you’ll have to wait.
    ask-item-handed-in:
      intent: ask_item_handed_in
      target: Neodevzdal tu někdo {item}?
      english: Has anyone handed in {item}?
      slots: {item: belonging=phone}
      responses:
        - target: Něco takového tu máme, popište mi to.
          meaning: We have something like that. Describe it to me.
        - target: Ne, zkuste ztráty a nálezy.
          meaning: No, try the lost property office.
    report-lost-dog:
      intent: report_lost_dog
      target: Utekl mi pes. Neviděli jste ho?
      english: My dog has run away. Have you seen it?
      responses:
        - target: Běžel tamhle.
          meaning: It ran over there.
        - target: Ne. Zkuste městskou policii nebo útulek.
          meaning: No. Try the municipal police or the animal shelter.
  Details:
    when-and-where:
      speakerRole: staff
      target: Kdy a kde se to stalo?
      english: When and where did it happen?
      responses:
        - target: '{day} {time}, {place}.'
          meaning: '{day} {time}, {place}.'
          slots: {day: past_day, time: at_time=15:00, place: near_place}
        - target: Přesně nevím.
          meaning: I don’t know exactly.
    state-incident-time:
      intent: state_incident_time
      target: Stalo se to {day}, asi {time}.
      english: It happened {day}, {time} or so.
      slots: {day: past_day, time: at_time=15:00}
      responses:
        - target: A kde?
          meaning: And where?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: near_place}
            - target: V tramvaji.
              english: On a tram.
        - target: Prověříme kamerové záznamy.
          meaning: We’ll check the camera footage.
    state-incident-place:
      intent: state_incident_place
      target: Stalo se to {place}.
      english: It happened {place}.
      slots: {place: near_place}
      responses:
        - target: Ukažte mi to na mapě.
          meaning: Show me on the map.
        - target: Viděl to někdo?
          meaning: Did anyone see it?
          answers:
            - target: Ano, mám kontakt na svědka.
              english: Yes, I have a witness’s details.
            - target: Nevím.
              english: I don’t know.
    describe-item-colour:
      intent: describe_item_colour
      target: Má to {colour} barvu.
      english: It’s {colour}.
      slots: {colour: colour}
      responses:
        - target: Jaká je to značka?
          meaning: What make is it?
          answers:
            - target: Napíšu vám to.
              english: I’ll write it down for you.
            - target: Ukážu vám fotku.
              english: I’ll show you a photo.
            - target: Nevím.
              english: I don’t know.
        - target: Dobře, zapíšu to.
          meaning: Right, I’ll note that.
    state-bag-contents:
      intent: state_bag_contents
      target: Měl jsem v tom {item}.
      feminineForm: Měla jsem v tom {item}.
      english: I had {item} in it.
      slots: {item: bag_content}
      responses:
        - target: Ještě něco?
          meaning: Anything else?
          answers:
            - target: Ještě {item}.
              english: '{item} as well.'
              slots: {item: bag_content=keys}
            - target: Ne, to je všechno.
              english: No, that’s all.
        - target: Uvedu to v protokolu.
          meaning: I’ll put it in the report.
    state-item-value:
      intent: state_item_value
      target: Má to hodnotu asi {sum}.
      english: It’s worth about {sum}.
      slots: {sum: large_sum=5000}
      responses:
        - target: Máte k tomu účtenku?
          meaning: Do you have a receipt for it?
          answers:
            - target: Ano, doma.
              english: Yes, at home.
            - target: Ne, nemám.
              english: No, I don’t.
        - target: Odhad stačí.
          meaning: An estimate is enough.
    describe-suspect:
      intent: describe_suspect
      target: Byl to muž, mohlo mu být tak {age}.
      english: It was a man of about {age}.
      slots: {age: suspect_age}
      responses:
        - target: Jak byl vysoký?
          meaning: How tall was he?
          answers:
            - target: Vyšší než já.
              english: Taller than me.
            - target: Menší než já.
              english: Shorter than me.
            - target: Asi jako já.
              english: About my height.
        - target: Ukážeme vám fotografie.
          meaning: We’ll show you some photographs.
    state-suspect-unseen:
      intent: state_suspect_unseen
      target: Neviděl jsem, kdo to byl.
      feminineForm: Neviděla jsem, kdo to byl.
      english: I didn’t see who it was.
      responses:
        - target: Zapíšu, že pachatel je neznámý.
          meaning: I’ll record that the offender is unknown.
        - target: Možná to zachytila kamera.
          meaning: A camera may have caught it.
    ask-security-cameras:
      intent: ask_security_cameras
      target: Jsou tady bezpečnostní kamery?
      english: Are there security cameras here?
      responses:
        - target: Ano, podíváme se na záznam.
          meaning: Yes, we’ll look at the footage.
        - target: Tady žádné nejsou.
          meaning: There are none here.
  The report:
    read-and-sign:
      speakerRole: staff
      target: Přečtěte si protokol a podepište ho.
      english: Read the report and sign it.
      responses:
        - target: Nejdřív potřebuji překlad.
          meaning: I need a translation first.
        - target: Kde se mám podepsat?
          meaning: Where do I sign?
    ask-police-report-copy:
      intent: ask_police_report_copy
      target: Potřebuji kopii protokolu pro pojišťovnu.
      english: I need a copy of the report for my insurance.
      responses:
        - target: Dostanete potvrzení o oznámení.
          meaning: You’ll get confirmation that you reported it.
        - target: Pošleme vám ji mailem.
          meaning: We’ll email it to you.
    case-reference:
      answerInput: number
      target: Jaké je číslo jednací?
      english: What’s the case reference number?
      responses:
        - target: Je nahoře na potvrzení.
          meaning: It’s at the top of the confirmation.
        - target: Ještě nebylo přiděleno.
          meaning: It hasn’t been assigned yet.
    ask-contact-if-found:
      intent: ask_contact_if_found
      target: Ozvěte se mi prosím, kdyby se to našlo.
      english: Please contact me if it’s found.
      responses:
        - target: Nechte nám na sebe kontakt.
          meaning: Leave us your contact details.
        - target: Dáme vám vědět.
          meaning: We’ll let you know.
    ask-form-help:
      intent: ask_form_help
      target: Pomůžete mi vyplnit tenhle formulář?
      english: Could you help me fill in this form?
      responses:
        - target: Ano, vyplníme ho spolu.
          meaning: Yes, we’ll do it together.
        - target: Počkáme na tlumočníka.
          meaning: We’ll wait for the interpreter.
    ask-passport-photos:
      intent: ask_passport_photos
      target: Kde se můžu vyfotit na pas?
      english: Where can I get passport photos?
      responses:
        - target: Za rohem je fotograf.
          meaning: There’s a photographer round the corner.
        - target: Zkuste obchodní centrum.
          meaning: Try the shopping centre.
  Being stopped:
    your-documents:
      speakerRole: staff
      target: Vaše doklady, prosím.
      english: Your documents, please.
      responses:
        - target: Tady jsou.
          meaning: Here they are.
        - target: Můžu vidět váš služební průkaz?
          meaning: May I see your police ID?
    ask-reason-stopped:
      intent: ask_reason_stopped
      target: Proč jste mě zastavili?
      english: Why have you stopped me?
      responses:
        - target: Je to běžná kontrola.
          meaning: It’s a routine check.
        - target: Kvůli překročení rychlosti.
          meaning: For speeding.
    state-passport-at-hotel:
      intent: state_passport_at_hotel
      target: Pas mám v hotelu.
      english: My passport is at the hotel.
      responses:
        - target: Máte jiný doklad?
          meaning: Do you have any other ID?
          answers:
            - target: Mám řidičský průkaz.
              english: I have a driving licence.
            - target: Jen fotku pasu v mobilu.
              english: Only a photo of my passport on my phone.
        - target: Musíme ověřit vaši totožnost.
          meaning: We have to verify your identity.
    ask-fine-amount:
      intent: ask_fine_amount
      target: Jak vysoká je pokuta?
      english: How much is the fine?
      responses:
        - target: Tisíc korun, dostanete doklad.
          meaning: A thousand crowns. You’ll get a receipt.
        - target: Tentokrát to vyřešíme domluvou.
          meaning: This time it’s just a warning.
    ask-lawyer:
      intent: ask_lawyer
      target: Než něco podepíšu, chci advokáta.
      english: I want a lawyer before I sign anything.
      responses:
        - target: Máte na to právo.
          meaning: You have that right.
        - target: Máte vlastního?
          meaning: Do you have your own?
          answers:
            - target: Ano, chci mu zavolat.
              english: Yes, I want to ring them.
            - target: Ne, kontaktujte prosím moje velvyslanectví.
              english: No, please contact my embassy.
