note: >-
  Call 112 if a crime is in progress or anyone is in danger. Making a report is “aangifte doen”: bring identification, and ask for a copy
  for your insurer. Do not sign anything that you have not understood.
countryNotes:
  - countryCodes: [NL]
    text: >-
      For anything that is not urgent, ring 0900 8844; many stations take reports by appointment. Everyone aged fourteen or over must be
      able to show identification.
  - countryCodes: [BE]
    text: >-
      101 reaches the police directly. Carry your passport or identity card, and ask for the number of the “proces-verbaal”.
sections:
  Reporting:
    ask-police-station:
      intent: ask_police_station
      target: Waar is het politiebureau?
      english: Where’s the police station?
      responses:
        - target: Vijf minuten lopen, die kant op.
          meaning: Five minutes’ walk, that way.
        - target: Sorry, ik ben hier niet bekend.
          meaning: Sorry, I don’t know the area.
    what-happened:
      speakerRole: staff
      target: Wat is er precies gebeurd?
      english: What exactly happened?
      responses:
        - target: Iemand heeft {item} gestolen.
          meaning: Someone has stolen {item}.
          slots: {item: belonging}
        - target: Ik ben {item} kwijt.
          meaning: I’ve lost {item}.
          slots: {item: belonging=passport}
    report-theft:
      intent: report_theft
      target: Ik wil aangifte doen van diefstal.
      english: I’d like to report a theft.
      responses:
        - target: Wat is er gestolen?
          meaning: What was stolen?
          answers:
            - target: '{item}.'
              english: '{item}.'
              slots: {item: belonging}
            - target: Mijn geld.
              english: My money.
        - target: Daarvoor moet u een afspraak maken.
          meaning: You need to make an appointment for that.
    report-car-break-in:
      intent: report_car_break_in
      target: Er is in mijn auto ingebroken.
      english: My car has been broken into.
      responses:
        - target: Waar stond de auto?
          meaning: Where was the car parked?
          answers:
            - target: Vlak bij {place}.
              english: Near {place}.
              slots: {place: place}
            - target: Ik wijs het aan op de kaart.
              english: I’ll point to it on the map.
        - target: Maak foto’s van de schade.
          meaning: Take photos of the damage.
    report-scam:
      intent: report_scam
      target: Ik ben opgelicht.
      english: I’ve been scammed.
      responses:
        - target: Hoeveel heeft u betaald?
          meaning: How much did you pay?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: euro_amount=100}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Bel meteen uw bank.
          meaning: Ring your bank straight away.
    report-sexual-assault:
      intent: report_sexual_assault
      target: Ik ben slachtoffer van seksueel geweld.
      english: I’ve been sexually assaulted.
      responses:
        - target: U bent hier veilig. We gaan naar een rustige kamer.
          meaning: You’re safe here. We’ll go to a quiet room.
        - target: Heeft u medische hulp nodig?
          meaning: Do you need medical help?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
            - target: Dat weet ik niet.
              english: I don’t know.
    ask-female-officer:
      intent: ask_female_officer
      target: Kan ik een vrouwelijke agent spreken?
      english: Could I speak to a female officer?
      responses:
        - target: Ja, ik haal een collega.
          meaning: Yes, I’ll get a colleague.
        - target: Ze kan hier over een half uur zijn.
          meaning: She can be here in half an hour.
    ask-interpreter:
      intent: ask_interpreter
      target: Ik heb een tolk nodig.
      english: I need an interpreter.
      responses:
        - target: Voor welke taal?
          meaning: For which language?
          answers:
            - target: Engels.
              english: English.
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: We regelen een tolk via de telefoon.
          meaning: We’ll arrange an interpreter by phone.
    ask-item-handed-in:
      intent: ask_item_handed_in
      target: Heeft iemand {item} afgegeven?
      english: Has anyone handed in {item}?
      slots: {item: belonging}
      responses:
        - target: Ik kijk even voor u.
          meaning: I’ll have a look for you.
        - target: Voor gevonden voorwerpen moet u bij de gemeente zijn.
          meaning: Lost property is handled by the council.
    report-lost-dog:
      intent: report_lost_dog
      target: Mijn hond is weggelopen. Heeft u hem gezien?
      english: My dog has run away. Have you seen it?
      responses:
        - target: Nee, bel het dierenasiel eens.
          meaning: No, try ringing the animal shelter.
        - target: Heeft u een foto?
          meaning: Do you have a photo?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee, niet bij me.
              english: No, not with me.
    ask-security-cameras:
      intent: ask_security_cameras
      target: Hangen hier bewakingscamera’s?
      english: Are there security cameras here?
      responses:
        - target: Ja, de politie kan de beelden opvragen.
          meaning: Yes, the police can request the footage.
        - target: Nee, hier niet.
          meaning: No, not here.
  Details:
    when-happened:
      speakerRole: staff
      target: Wanneer is het gebeurd?
      english: When did it happen?
      responses:
        - target: '{day} rond {time}.'
          meaning: '{day} at about {time}.'
          slots: {day: past_day, time: time=15:00}
        - target: Dat weet ik niet precies.
          meaning: I don’t know exactly.
    state-incident-time:
      intent: state_incident_time
      target: Het is {day} rond {time} gebeurd.
      english: It happened {day} at about {time}.
      slots: {day: past_day, time: time=15:00}
      responses:
        - target: Waren er getuigen?
          meaning: Were there any witnesses?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Ik noteer het.
          meaning: I’ll note that down.
    state-incident-place:
      intent: state_incident_place
      target: Het is vlak bij {place} gebeurd.
      english: It happened near {place}.
      slots: {place: place}
      responses:
        - target: Kunt u het op de kaart aanwijzen?
          meaning: Can you point to it on the map?
          answers:
            - target: Ja, hier.
              english: Yes, here.
            - target: Niet precies.
              english: Not exactly.
        - target: Misschien zijn er camerabeelden.
          meaning: There may be camera footage.
    describe-item-colour:
      intent: describe_item_colour
      target: De kleur is {colour}.
      english: It’s {colour}.
      slots: {colour: colour}
      responses:
        - target: Welk merk is het?
          meaning: What make is it?
          answers:
            - target: Ik schrijf het op.
              english: I’ll write it down.
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Heeft u er een foto van?
          meaning: Do you have a photo of it?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee.
              english: No.
    state-bag-contents:
      intent: state_bag_contents
      target: Ik had er {item} in zitten.
      english: I had {item} in it.
      slots: {item: small_belonging}
      responses:
        - target: Zat er nog meer in?
          meaning: Was there anything else in it?
          answers:
            - target: Ja, {item}.
              english: Yes, {item}.
              slots: {item: small_belonging=wallet}
            - target: Nee.
              english: No.
        - target: Dat zet ik in de aangifte.
          meaning: I’ll put that in the report.
    state-item-value:
      intent: state_item_value
      target: Het is ongeveer {amount} waard.
      english: It’s worth about {amount}.
      slots: {amount: euro_amount=200}
      responses:
        - target: Heeft u de aankoopbon nog?
          meaning: Do you still have the receipt?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee, niet bij me.
              english: No, not with me.
        - target: Een schatting is genoeg.
          meaning: An estimate is enough.
    describe-suspect:
      intent: describe_suspect
      target: Het was een man van ongeveer {age} jaar.
      english: It was a man of about {age}.
      slots: {age: age}
      responses:
        - target: Welke kleur kleding droeg hij?
          meaning: What colour clothes was he wearing?
          answers:
            - target: '{colour}.'
              english: '{colour}.'
              slots: {colour: colour}
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Zou u hem herkennen?
          meaning: Would you recognise him?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    state-suspect-unseen:
      intent: state_suspect_unseen
      target: Ik heb niet gezien wie het was.
      english: I didn’t see who it was.
      responses:
        - target: U kunt toch aangifte doen.
          meaning: You can still make a report.
        - target: Wanneer merkte u het?
          meaning: When did you notice?
          answers:
            - target: Rond {time}.
              english: At about {time}.
              slots: {time: time=15:00}
            - target: Net.
              english: Just now.
    sign-statement:
      speakerRole: staff
      target: Wilt u de verklaring lezen en ondertekenen?
      english: Would you read and sign the statement?
      responses:
        - target: Kunt u het eerst vertalen?
          meaning: Can you translate it first?
        - target: Ja, het klopt zo.
          meaning: Yes, that’s correct.
    ask-police-report-copy:
      intent: ask_police_report_copy
      target: Ik heb een kopie van de aangifte nodig voor mijn verzekering.
      english: I need a copy of the report for my insurance.
      responses:
        - target: Die krijgt u zo mee.
          meaning: I’ll give you one in a moment.
        - target: We sturen die per mail.
          meaning: We’ll send it by email.
  Next steps:
    ask-form-help:
      intent: ask_form_help
      target: Kunt u me helpen dit formulier in te vullen?
      english: Could you help me fill in this form?
      responses:
        - target: Ja, we doen het samen.
          meaning: Yes, we’ll do it together.
        - target: Mijn collega helpt u zo.
          meaning: My colleague will help you shortly.
    ask-contact-if-found:
      intent: ask_contact_if_found
      target: Wilt u contact met me opnemen als het gevonden wordt?
      english: Please contact me if it’s found.
      responses:
        - target: Ja, hoe kunnen we u bereiken?
          meaning: Yes, how can we reach you?
          answers:
            - target: Ik schrijf mijn nummer op.
              english: I’ll write down my number.
            - target: Per mail, graag.
              english: By email, please.
        - target: U kunt beter zelf over een paar dagen bellen.
          meaning: It’s best to ring us in a few days.
    ask-passport-photos:
      intent: ask_passport_photos
      target: Waar kan ik pasfoto’s laten maken?
      english: Where can I get passport photos?
      responses:
        - target: Bij de fotograaf in het centrum.
          meaning: At the photographer’s in the centre.
        - target: Op het station staat een fotohokje.
          meaning: There’s a photo booth at the station.
  Being stopped:
    show-identification:
      speakerRole: staff
      target: Mag ik uw identiteitsbewijs zien?
      english: May I see your identification?
      responses:
        - target: Ja, alstublieft.
          meaning: Yes, here you are.
        - target: Dat heb ik niet bij me.
          meaning: I don’t have it with me.
    ask-reason-stopped:
      intent: ask_reason_stopped
      target: Waarom houdt u me tegen?
      english: Why have you stopped me?
      responses:
        - target: Het is een gewone controle.
          meaning: It’s a routine check.
        - target: U reed door rood.
          meaning: You went through a red light.
    state-passport-at-hotel:
      intent: state_passport_at_hotel
      target: Mijn paspoort ligt in het hotel.
      english: My passport is at the hotel.
      responses:
        - target: Heeft u een ander identiteitsbewijs?
          meaning: Do you have any other identification?
          answers:
            - target: Ja, mijn rijbewijs.
              english: Yes, my driving licence.
            - target: Nee.
              english: No.
        - target: Dan moet u mee naar het bureau.
          meaning: Then you’ll have to come to the station.
    ask-fine-amount:
      intent: ask_fine_amount
      target: Hoe hoog is de boete?
      english: How much is the fine?
      responses:
        - target: Honderd euro.
          meaning: A hundred euros.
        - target: Het blijft bij een waarschuwing.
          meaning: It’s just a warning this time.
    ask-lawyer:
      intent: ask_lawyer
      target: Ik wil een advocaat voordat ik iets teken.
      english: I want a lawyer before I sign anything.
      responses:
        - target: Daar heeft u recht op.
          meaning: You have that right.
        - target: We regelen een advocaat voor u.
          meaning: We’ll arrange a lawyer for you.
