note: >-
  See a GP, a “huisarts”, for anything that is not an emergency, and ring before you go. Bring your passport, your insurance details and a
  list of your medicines, and keep every receipt. Call 112 if a life is at risk.
countryNotes:
  - countryCodes: [NL]
    text: >-
      An assistant asks about your symptoms on the phone and decides how soon you are seen. At night and at weekends, ring the
      “huisartsenpost”. Dutch doctors are sparing with antibiotics.
  - countryCodes: [BE]
    text: >-
      Visitors usually pay at the appointment and claim the money back with the doctor’s certificate. At night and at weekends, ring 1733
      for the “wachtpost”.
sections:
  Reception:
    have-appointment:
      speakerRole: staff
      target: Heeft u een afspraak?
      english: Do you have an appointment?
      responses:
        - target: Ja, om {time}.
          meaning: Yes, at {time}.
          slots: {time: time}
        - target: Nee, maar het is dringend.
          meaning: No, but it’s urgent.
    book-doctor-appointment:
      intent: book_doctor_appointment
      target: Ik wil graag zo snel mogelijk een afspraak.
      english: I’d like an appointment as soon as possible.
      responses:
        - target: U kunt om half drie komen.
          meaning: You can come at half past two.
        - target: Wat zijn de klachten?
          meaning: What are the symptoms?
          answers:
            - target: Ik heb {symptom}.
              english: I have {symptom}.
              slots: {symptom: symptom}
            - target: Dat vertel ik liever aan de dokter.
              english: I’d rather tell the doctor.
    state-urgent-case:
      intent: state_urgent_case
      target: Het is dringend.
      english: It’s urgent.
      responses:
        - target: Ik haal meteen de dokter.
          meaning: I’ll get the doctor right away.
        - target: Wat is er aan de hand?
          meaning: What’s the matter?
          answers:
            - target: Ik heb veel pijn.
              english: I’m in a lot of pain.
            - target: Ik ben kortademig.
              english: I’m short of breath.
            - target: Mijn kind is erg ziek.
              english: My child is very ill.
    ask-english-speaking-doctor:
      intent: ask_english_speaking_doctor
      target: Is er een arts die Engels spreekt?
      english: Is there a doctor who speaks English?
      responses:
        - target: Ja, al onze artsen spreken Engels.
          meaning: Yes, all our doctors speak English.
        - target: We kunnen een tolk bellen.
          meaning: We can ring an interpreter.
    ask-female-doctor:
      intent: ask_female_doctor
      target: Kan ik bij een vrouwelijke arts terecht?
      english: Could I see a female doctor?
      responses:
        - target: Ja, maar dan moet u iets langer wachten.
          meaning: Yes, but you’ll have to wait a little longer.
        - target: Vandaag helaas niet.
          meaning: Not today, I’m afraid.
    ask-doctor-visit:
      intent: ask_doctor_visit
      target: Kan er een dokter naar mijn hotel komen?
      english: Can a doctor come to my hotel?
      responses:
        - target: Wat is het adres?
          meaning: What’s the address?
          answers:
            - target: Ik verblijf op {address}.
              english: I’m staying at {address}.
              slots: {address: address}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Alleen als u echt niet kunt komen.
          meaning: Only if you really can’t come in.
    present-health-insurance:
      intent: present_health_insurance
      target: Hier zijn de gegevens van mijn ziektekostenverzekering.
      english: Here are my health insurance details.
      responses:
        - target: Dank u, ik maak er een kopie van.
          meaning: Thank you, I’ll make a copy.
        - target: U moet eerst zelf betalen.
          meaning: You have to pay up front.
    ask-consultation-cost:
      intent: ask_consultation_cost
      target: Wat kost een consult?
      english: How much is the consultation?
      responses:
        - target: Ongeveer veertig euro.
          meaning: About forty euros.
        - target: Dat hangt van de behandeling af.
          meaning: That depends on the treatment.
    out-of-hours-netherlands:
      answerInput: number
      countryCodes: [NL]
      target: Wat is het nummer van de huisartsenpost?
      english: What’s the number of the out-of-hours GP service?
      responses:
        - target: Ik zoek het voor u op.
          meaning: I’ll look it up for you.
        - target: Het staat op de deur van de praktijk.
          meaning: It’s on the surgery door.
    out-of-hours-flanders:
      countryCodes: [BE]
      target: Waar is de huisartsenwachtpost?
      english: Where’s the out-of-hours GP centre?
      responses:
        - target: Bel eerst één zeven drie drie.
          meaning: Ring 1733 first.
        - target: Naast het ziekenhuis.
          meaning: Next to the hospital.
  Symptoms:
    what-symptoms:
      speakerRole: staff
      target: Waar heeft u last van?
      english: What seems to be the problem?
      responses:
        - target: Ik heb {symptom}.
          meaning: I have {symptom}.
          slots: {symptom: symptom}
        - target: Ik heb pijn {part}.
          meaning: I have a pain {part}.
          slots: {part: body_part}
    report-unwell:
      intent: report_unwell
      target: Ik voel me niet goed.
      english: I feel unwell.
      responses:
        - target: Sinds wanneer?
          meaning: Since when?
          answers:
            - target: Sinds gisteren.
              english: Since yesterday.
            - target: Sinds {time}.
              english: Since {time}.
              slots: {time: time}
        - target: Gaat u even liggen.
          meaning: Lie down for a moment.
    report-pain-here:
      intent: report_pain_here
      target: Het doet hier pijn.
      english: It hurts here.
      responses:
        - target: Doet het pijn als ik hier druk?
          meaning: Does it hurt when I press here?
          answers:
            - target: Ja, erg.
              english: Yes, a lot.
            - target: Een beetje.
              english: A little.
            - target: Nee.
              english: No.
        - target: Ik ga u even onderzoeken.
          meaning: I’m going to examine you.
    report-body-part-pain:
      intent: report_body_part_pain
      target: Ik heb pijn {part}.
      english: I have a pain {part}.
      slots: {part: body_part}
      responses:
        - target: Hoe erg is het, van nul tot tien?
          meaning: How bad is it, from nought to ten?
          answers:
            - target: '{score}.'
              english: '{score}.'
              slots: {score: pain_score}
            - target: Het wisselt.
              english: It varies.
        - target: Wijs maar aan waar precies.
          meaning: Show me exactly where.
    report-symptom:
      intent: report_symptom
      target: Ik heb {symptom}.
      english: I have {symptom}.
      slots: {symptom: symptom}
      responses:
        - target: Hoe lang al?
          meaning: For how long?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration=two_days}
            - target: '{hours}.'
              english: '{hours}.'
              slots: {hours: hour_count}
        - target: Heeft u er iets voor ingenomen?
          meaning: Have you taken anything for it?
          answers:
            - target: Ja, {medicine}.
              english: Yes, {medicine}.
              slots: {medicine: taken_medicine}
            - target: Nee.
              english: No.
    state-symptom-duration:
      intent: state_symptom_duration
      target: Ik heb het al {duration}.
      english: I’ve had it for {duration}.
      slots: {duration: duration=two_days}
      responses:
        - target: Wordt het erger?
          meaning: Is it getting worse?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, het blijft hetzelfde.
              english: No, it’s staying the same.
        - target: Goed dat u gekomen bent.
          meaning: You were right to come in.
    report-vomiting:
      intent: report_vomiting
      target: Ik moet steeds overgeven.
      english: I keep vomiting.
      responses:
        - target: Kunt u water binnenhouden?
          meaning: Can you keep water down?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Zit er bloed bij?
          meaning: Is there any blood?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    report-dizziness:
      intent: report_dizziness
      target: Ik ben duizelig.
      english: I feel dizzy.
      responses:
        - target: Bent u flauwgevallen?
          meaning: Have you fainted?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Ik meet uw bloeddruk.
          meaning: I’ll take your blood pressure.
    report-heatstroke:
      intent: report_heatstroke
      target: Ik denk dat het een hitteberoerte is.
      english: I think it’s heatstroke.
      responses:
        - target: We gaan meteen koelen.
          meaning: We’ll start bringing the temperature down right away.
        - target: Ik bel meteen een ambulance.
          meaning: I’m calling an ambulance now.
    report-baby-not-drinking:
      intent: report_baby_not_drinking
      target: Mijn baby is ziek en wil niet drinken.
      english: My baby is ill and won’t drink.
      responses:
        - target: Wanneer was de laatste natte luier?
          meaning: When was the last wet nappy?
          answers:
            - target: '{hours} geleden.'
              english: '{hours} ago.'
              slots: {hours: hour_count}
            - target: Gisteren.
              english: Yesterday.
        - target: De dokter kijkt meteen naar uw baby.
          meaning: The doctor will see your baby right away.
    report-panic-attack:
      intent: report_panic_attack
      target: Ik heb een paniekaanval.
      english: I’m having a panic attack.
      responses:
        - target: Ik blijf bij u, adem rustig uit.
          meaning: I’ll stay with you, breathe out slowly.
        - target: Heeft u dit vaker gehad?
          meaning: Have you had this before?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
  Injuries:
    report-possible-fracture:
      intent: report_possible_fracture
      target: Ik denk dat het gebroken is.
      english: I think it’s broken.
      responses:
        - target: Er moet een röntgenfoto gemaakt worden.
          meaning: You need an X-ray.
        - target: Kunt u het bewegen?
          meaning: Can you move it?
          answers:
            - target: Een beetje.
              english: A little.
            - target: Nee.
              english: No.
    report-twisted-ankle:
      intent: report_twisted_ankle
      target: Ik heb mijn enkel verzwikt.
      english: I’ve twisted my ankle.
      responses:
        - target: Kunt u nog lopen?
          meaning: Can you still walk?
          answers:
            - target: Een beetje.
              english: A little.
            - target: Nee.
              english: No.
        - target: Ik doe er een drukverband om.
          meaning: I’ll put a compression bandage on it.
    report-head-injury:
      intent: report_head_injury
      target: Ik heb mijn hoofd gestoten.
      english: I hit my head.
      responses:
        - target: Bent u buiten bewustzijn geweest?
          meaning: Did you lose consciousness?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Gebruikt u bloedverdunners?
          meaning: Do you take blood thinners?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    report-cut:
      intent: report_cut
      target: Ik heb me gesneden.
      english: I’ve cut myself.
      responses:
        - target: Dat moet gehecht worden.
          meaning: That needs stitches.
        - target: Bent u ingeënt tegen tetanus?
          meaning: Have you been vaccinated against tetanus?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
            - target: Dat weet ik niet.
              english: I don’t know.
    report-burn:
      intent: report_burn
      target: Ik heb me gebrand.
      english: I’ve burnt myself.
      responses:
        - target: Koel het met lauw stromend water.
          meaning: Cool it with lukewarm running water.
        - target: Hoe is het gebeurd?
          meaning: How did it happen?
          answers:
            - target: Door heet water.
              english: It was hot water.
            - target: Door vuur.
              english: It was a flame.
    report-dog-bite:
      intent: report_dog_bite
      target: Ik ben door een hond gebeten.
      english: I’ve been bitten by a dog.
      responses:
        - target: Ik maak de wond goed schoon.
          meaning: I’ll clean the wound thoroughly.
        - target: Is dat in dit land gebeurd?
          meaning: Did it happen in this country?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
    report-tick-bite:
      intent: report_tick_bite
      target: Ik heb een tekenbeet.
      english: I’ve been bitten by a tick.
      responses:
        - target: Zit de teek er nog in?
          meaning: Is the tick still in?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Kom terug bij koorts of een rode kring.
          meaning: Come back if you get a fever or a red ring.
  Medical history:
    take-medicines:
      speakerRole: staff
      target: Gebruikt u medicijnen?
      english: Do you take any medicines?
      responses:
        - target: Ja, {medicine}.
          meaning: Yes, {medicine}.
          slots: {medicine: regular_medicine}
        - target: Nee.
          meaning: No.
    state-condition:
      intent: state_condition
      target: Ik heb {condition}.
      english: I have {condition}.
      slots: {condition: condition}
      responses:
        - target: Gebruikt u daar medicijnen voor?
          meaning: Do you take medicine for that?
          answers:
            - target: Ja, {medicine}.
              english: Yes, {medicine}.
              slots: {medicine: regular_medicine}
            - target: Nee.
              english: No.
        - target: Daar houd ik rekening mee.
          meaning: I’ll take that into account.
    state-pregnancy:
      intent: state_pregnancy
      target: Ik ben {weeks} zwanger.
      english: I’m {weeks} pregnant.
      slots: {weeks: week_count}
      responses:
        - target: Heeft u bloedverlies of buikpijn?
          meaning: Do you have any bleeding or abdominal pain?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Ik overleg met een gynaecoloog.
          meaning: I’ll consult a gynaecologist.
    state-regular-medicine:
      intent: state_regular_medicine
      target: Ik gebruik elke dag {medicine}.
      english: I take {medicine} every day.
      slots: {medicine: regular_medicine=metformin}
      responses:
        - target: Heeft u de verpakking bij u?
          meaning: Do you have the packaging with you?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
        - target: Ik noteer het.
          meaning: I’ll note that down.
    state-medicine-allergy:
      intent: state_medicine_allergy
      target: Ik ben allergisch voor {medicine}.
      english: I’m allergic to {medicine}.
      slots: {medicine: medicine_allergen}
      responses:
        - target: Wat voor reactie krijgt u?
          meaning: What kind of reaction do you get?
          answers:
            - target: Huiduitslag.
              english: A rash.
            - target: Ik zwel op en krijg geen lucht.
              english: I swell up and can’t breathe.
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Dan krijgt u iets anders.
          meaning: You’ll get something else, then.
    state-no-allergies:
      intent: state_no_allergies
      target: Voor zover ik weet heb ik geen allergieën.
      english: I have no allergies that I know of.
      responses:
        - target: Ook niet voor antibiotica?
          meaning: Not even to antibiotics?
          answers:
            - target: Nee, ook daarvoor niet.
              english: No, not to those either.
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Goed, dat noteer ik.
          meaning: Good, I’ll note that down.
  The examination:
    breathe-deeply:
      speakerRole: staff
      target: Wilt u diep inademen en uitademen?
      english: Would you breathe in and out deeply?
      responses:
        - target: Is het zo goed?
          meaning: Like this?
        - target: Dat doet pijn.
          meaning: That hurts.
    ask-condition-serious:
      intent: ask_condition_serious
      target: Is het ernstig?
      english: Is it serious?
      responses:
        - target: Nee, het gaat vanzelf over.
          meaning: No, it will clear up by itself.
        - target: Dat moeten we verder onderzoeken.
          meaning: We need to look into it further.
    ask-contagious:
      intent: ask_contagious
      target: Is het besmettelijk?
      english: Is it contagious?
      responses:
        - target: Ja, blijf uit de buurt van anderen.
          meaning: Yes, keep away from other people.
        - target: Nee, dat is het niet.
          meaning: No, it isn’t.
    ask-hospital-needed:
      intent: ask_hospital_needed
      target: Moet ik naar het ziekenhuis?
      english: Do I need to go to hospital?
      responses:
        - target: Ja, ik geef u een verwijsbrief mee.
          meaning: Yes, I’ll give you a referral letter.
        - target: Nee, maar bel als het erger wordt.
          meaning: No, but ring if it gets worse.
    ask-fit-to-fly:
      intent: ask_fit_to_fly
      target: Kan ik hiermee veilig vliegen?
      english: Is it safe for me to fly?
      responses:
        - target: Ja, dat kan.
          meaning: Yes, it’s safe.
        - target: Nee, voorlopig niet.
          meaning: No, not for the time being.
    ask-new-prescription:
      intent: ask_new_prescription
      target: Kunt u me een recept geven voor {medicine}?
      english: Could you write me a prescription for {medicine}?
      slots: {medicine: medicine=insulin}
      responses:
        - target: Ja, u kunt het bij de apotheek ophalen.
          meaning: Yes, you can collect it at the pharmacy.
        - target: Dan moet ik eerst uw medische gegevens zien.
          meaning: I need to see your medical records first.
    ask-contact-family:
      intent: ask_contact_family
      target: Wilt u mijn familie bellen?
      english: Would you call my family, please?
      responses:
        - target: Wat is het nummer?
          meaning: What’s the number?
          answers:
            - target: Ik laat het u zien.
              english: I’ll show you.
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Dat doen we meteen.
          meaning: We’ll do that right away.
    ask-insurance-papers:
      intent: ask_insurance_papers
      target: Ik heb een verslag en een betaalbewijs nodig voor mijn verzekering.
      english: I need a report and a receipt for my insurance.
      responses:
        - target: Die krijgt u bij de balie.
          meaning: You’ll get those at the desk.
        - target: Ik kan ze u mailen.
          meaning: I can email them to you.
  Dentist:
    need-dentist:
      intent: need_dentist
      target: Ik heb een tandarts nodig. Ik heb erge kiespijn.
      english: I need a dentist. I have bad toothache.
      responses:
        - target: U kunt vanmiddag komen.
          meaning: You can come this afternoon.
        - target: Bel de tandarts die dienst heeft.
          meaning: Ring the dentist on duty.
    report-broken-tooth:
      intent: report_broken_tooth
      target: Er is een tand afgebroken.
      english: I’ve broken a tooth.
      responses:
        - target: Heeft u het stukje nog?
          meaning: Do you still have the piece?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee.
              english: No.
        - target: Ik kan hem tijdelijk repareren.
          meaning: I can repair it temporarily.
    report-lost-filling:
      intent: report_lost_filling
      target: Er is een vulling uitgevallen.
      english: A filling has come out.
      responses:
        - target: Ik maak een noodvulling.
          meaning: I’ll put in a temporary filling.
        - target: Wilt u een verdoving?
          meaning: Would you like an anaesthetic?
          answers:
            - target: Ja, graag.
              english: Yes, please.
            - target: Nee, dank u.
              english: No, thank you.
  In hospital:
    ask-accompany-patient:
      intent: ask_accompany_patient
      target: Mag ik met de patiënt mee?
      english: Can I come with the patient?
      responses:
        - target: Ja, er mag één persoon mee.
          meaning: Yes, one person can come along.
        - target: Nee, u moet zelf naar het ziekenhuis komen.
          meaning: No, you’ll have to make your own way to the hospital.
    ask-find-patient:
      intent: ask_find_patient
      target: Ik zoek een familielid dat hierheen is gebracht.
      english: I’m looking for a relative who was brought here.
      responses:
        - target: Wat is de achternaam?
          meaning: What’s the surname?
          answers:
            - target: '{name}.'
              english: '{name}.'
              slots: {name: surname}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Ik kijk even voor u.
          meaning: I’ll have a look for you.
    ask-discharge-time:
      intent: ask_discharge_time
      target: Wanneer mag ik het ziekenhuis uit?
      english: When can I leave the hospital?
      responses:
        - target: Waarschijnlijk morgen.
          meaning: Probably tomorrow.
        - target: Dat beslist de arts.
          meaning: That’s for the doctor to decide.
  Vet:
    need-vet:
      intent: need_vet
      target: Mijn huisdier is ziek. Waar vind ik een dierenarts?
      english: My pet is ill. Where can I find a vet?
      responses:
        - target: Er is een praktijk hier vlakbij.
          meaning: There’s a surgery close by.
        - target: Ik zoek op wie er dienst heeft.
          meaning: I’ll look up which vet is on call.
