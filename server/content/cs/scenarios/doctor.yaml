note: >-
  For something minor out of hours, look for “pohotovost”; a hospital’s emergency department is “urgentní příjem”, and 155 calls an
  ambulance. Bring your passport and your EHIC, GHIC or insurance papers, as the cards only work with doctors contracted to the public
  system. In a waiting room, do not knock: wait for the nurse to come out and hand her your card.
sections:
  Reception:
    what-brings-you:
      speakerRole: staff
      target: Co vás trápí?
      english: What’s the trouble?
      responses:
        - target: Bolí mě {part}.
          meaning: My {part} hurts.
          slots: {part: body_part}
        - target: Trápí mě {symptom}.
          meaning: I’m suffering from {symptom}.
          slots: {symptom: symptom}
        - target: Mám úraz.
          meaning: I’ve had an injury.
    insurance-card-please:
      speakerRole: staff
      target: Kartičku pojištěnce a doklad, prosím.
      english: Your insurance card and ID, please.
      responses:
        - target: Tady jsou.
          meaning: Here they are.
        - target: Mám jen cestovní pojištění.
          meaning: I only have travel insurance.
    book-doctor-appointment:
      intent: book_doctor_appointment
      target: Potřebuji se objednat co nejdřív.
      english: I need an appointment as soon as possible.
      responses:
        - target: Přijďte dnes ve dvě.
          meaning: Come at two today.
        - target: Nové pacienty nebereme, jděte na pohotovost.
          meaning: We aren’t taking new patients. Go to the out-of-hours clinic.
    ask-english-speaking-doctor:
      intent: ask_english_speaking_doctor
      target: Je tu lékař, který mluví anglicky?
      english: Is there a doctor who speaks English?
      responses:
        - target: Ano, paní doktorka mluví anglicky.
          meaning: Yes, the doctor speaks English.
        - target: Teď ne, použijeme překladač.
          meaning: Not at the moment. We’ll use a translation app.
    ask-female-doctor:
      intent: ask_female_doctor
      target: Může mě vyšetřit lékařka?
      english: Could I see a female doctor?
      responses:
        - target: Ano, ale budete muset počkat.
          meaning: Yes, but you’ll have to wait.
        - target: Dnes slouží jen pan doktor, ale bude u toho sestra.
          meaning: Only a male doctor is on duty today, but a female nurse will be present.
    ask-doctor-visit:
      intent: ask_doctor_visit
      target: Může lékař přijet za mnou do hotelu?
      english: Can a doctor come to my hotel?
      responses:
        - target: Ano, ale návštěva se platí.
          meaning: Yes, but you pay for the visit.
        - target: Ne, musíte přijít k nám.
          meaning: No, you have to come to us.
    state-urgent-case:
      intent: state_urgent_case
      target: Je to naléhavé.
      english: It’s urgent.
      responses:
        - target: Pojďte hned dovnitř.
          meaning: Come straight in.
        - target: Sestra se na vás hned podívá.
          meaning: The nurse will look at you right away.
    present-health-insurance:
      intent: present_health_insurance
      target: Tady jsou údaje o mém zdravotním pojištění.
      english: Here are my health insurance details.
      responses:
        - target: Děkuji, udělám si kopii.
          meaning: Thank you, I’ll make a copy.
        - target: Zaplatíte tady a pojišťovna vám to proplatí.
          meaning: You pay here and claim it back from your insurer.
    accept-european-card:
      target: Berete evropský průkaz zdravotního pojištění?
      english: Do you accept the European health insurance card?
      responses:
        - target: Ano, na nezbytnou péči.
          meaning: Yes, for necessary care.
        - target: Ne, jsme soukromá klinika.
          meaning: No, we’re a private clinic.
    ask-consultation-cost:
      intent: ask_consultation_cost
      target: Kolik stojí vyšetření?
      english: How much is the consultation?
      responses:
        - target: Bez pojištění tisíc pět set korun.
          meaning: One thousand five hundred crowns without insurance.
        - target: Záleží na tom, co bude potřeba.
          meaning: It depends on what’s needed.
  Symptoms:
    report-unwell:
      intent: report_unwell
      target: Není mi dobře.
      english: I feel unwell.
      responses:
        - target: Lehněte si, změřím vám tlak.
          meaning: Lie down. I’ll take your blood pressure.
        - target: Jak dlouho to trvá?
          meaning: How long has it been going on?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration}
            - target: Od rána.
              english: Since this morning.
    report-pain-here:
      intent: report_pain_here
      target: Bolí mě to tady.
      english: It hurts here.
      responses:
        - target: Je ta bolest ostrá, nebo tupá?
          meaning: Is the pain sharp or dull?
          answers:
            - target: Ostrá.
              english: Sharp.
            - target: Tupá.
              english: Dull.
        - target: Bolí to, když zatlačím?
          meaning: Does it hurt when I press?
          answers:
            - target: Ano, hodně.
              english: Yes, a lot.
            - target: Jen trochu.
              english: Only a little.
            - target: Ne.
              english: No.
    report-body-part-pain:
      intent: report_body_part_pain
      target: Bolí mě {part}.
      english: My {part} hurts.
      slots: {part: body_part}
      responses:
        - target: Jak moc, od jedné do deseti?
          meaning: How much, from one to ten?
          answers:
            - target: Asi tři.
              english: About three.
            - target: Asi šest.
              english: About six.
            - target: Devět nebo deset.
              english: Nine or ten.
        - target: Podívám se na to.
          meaning: I’ll have a look.
    report-symptom:
      intent: report_symptom
      target: Trápí mě {symptom}.
      english: I’m suffering from {symptom}.
      slots: {symptom: symptom}
      responses:
        - target: Jak dlouho už?
          meaning: For how long?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration}
            - target: Od včerejška.
              english: Since yesterday.
        - target: Berete na to něco?
          meaning: Are you taking anything for it?
          answers:
            - target: Ano, {medicine}.
              english: Yes, {medicine}.
              slots: {medicine: regular_medicine=paracetamol}
            - target: Ne, nic.
              english: No, nothing.
    state-symptom-duration:
      intent: state_symptom_duration
      target: Mám to už {duration}.
      english: I’ve had it {duration}.
      slots: {duration: duration}
      responses:
        - target: Zhoršuje se to?
          meaning: Is it getting worse?
          answers:
            - target: Ano, zhoršuje.
              english: Yes, it is.
            - target: Je to pořád stejné.
              english: It’s staying the same.
        - target: Vezmeme vám krev.
          meaning: We’ll take some blood.
    report-vomiting:
      intent: report_vomiting
      target: Pořád zvracím.
      english: I keep vomiting.
      responses:
        - target: Udržíte v sobě tekutiny?
          meaning: Can you keep fluids down?
          answers:
            - target: Trochu ano.
              english: A little, yes.
            - target: Ne, nic.
              english: No, nothing.
        - target: Dáme vám infuzi.
          meaning: We’ll put you on a drip.
    report-dizziness:
      intent: report_dizziness
      target: Točí se mi hlava.
      english: I feel dizzy.
      responses:
        - target: Lehněte si a nevstávejte.
          meaning: Lie down and don’t get up.
        - target: Došlo ke ztrátě vědomí?
          meaning: Was there any loss of consciousness?
          answers:
            - target: Ano.
              english: Yes.
            - target: Ne.
              english: No.
            - target: Nevím.
              english: I don’t know.
    report-heatstroke:
      intent: report_heatstroke
      target: Myslím, že je to úpal.
      english: I think it’s heatstroke.
      responses:
        - target: Rychle do chladu, změříme teplotu.
          meaning: Quickly, somewhere cool. We’ll take the temperature.
        - target: Zavolám záchranku.
          meaning: I’ll call an ambulance.
    report-baby-not-drinking:
      intent: report_baby_not_drinking
      target: Moje miminko je nemocné a nechce pít.
      english: My baby is ill and won’t drink.
      responses:
        - target: Kdy mělo naposledy mokrou plenu?
          meaning: When did the baby last have a wet nappy?
          answers:
            - target: '{day} {time}.'
              english: '{day} {time}.'
              slots: {day: past_day, time: at_time=15:00}
            - target: Nevím.
              english: I don’t know.
        - target: Musí ho hned vidět dětský lékař.
          meaning: A children’s doctor must see the baby at once.
    report-panic-attack:
      intent: report_panic_attack
      target: Mám panickou ataku.
      english: I’m having a panic attack.
      responses:
        - target: Jsem u vás, dýchejte pomalu.
          meaning: I’m with you. Breathe slowly.
        - target: Už se vám to někdy stalo?
          meaning: Has it happened to you before?
          answers:
            - target: Ano, několikrát.
              english: Yes, several times.
            - target: Ne, je to poprvé.
              english: No, it’s the first time.
  Injuries:
    report-possible-fracture:
      intent: report_possible_fracture
      target: Myslím, že je to zlomené.
      english: I think it’s broken.
      responses:
        - target: Pošlu vás na rentgen.
          meaning: I’ll send you for an X-ray.
        - target: Můžete s tím hýbat?
          meaning: Can you move it?
          answers:
            - target: Jen trochu.
              english: Only a little.
            - target: Vůbec ne.
              english: Not at all.
    report-twisted-ankle:
      intent: report_twisted_ankle
      target: Podvrtl jsem si kotník.
      feminineForm: Podvrtla jsem si kotník.
      english: I’ve twisted my ankle.
      responses:
        - target: Můžete na tu nohu došlápnout?
          meaning: Can you put weight on that foot?
          answers:
            - target: Ano, ale bolí to.
              english: Yes, but it hurts.
            - target: Ne, nemůžu.
              english: No, I can’t.
        - target: Dáme vám ortézu a berle.
          meaning: We’ll give you a brace and crutches.
    report-head-injury:
      intent: report_head_injury
      target: Uhodil jsem se do hlavy.
      feminineForm: Uhodila jsem se do hlavy.
      english: I hit my head.
      responses:
        - target: Pamatujete si, co se stalo?
          meaning: Do you remember what happened?
          answers:
            - target: Ano, všechno.
              english: Yes, everything.
            - target: Ne, nepamatuji.
              english: No, I don’t.
        - target: Necháme si vás tu na pozorování.
          meaning: We’ll keep you in for observation.
    report-cut:
      intent: report_cut
      target: Řízl jsem se.
      feminineForm: Řízla jsem se.
      english: I’ve cut myself.
      responses:
        - target: To se bude muset zašít.
          meaning: That will need stitches.
        - target: Máte platné očkování proti tetanu?
          meaning: Is your tetanus vaccination up to date?
          answers:
            - target: Ano.
              english: Yes.
            - target: Ne.
              english: No.
            - target: Nevím.
              english: I don’t know.
    report-burn:
      intent: report_burn
      target: Popálil jsem se.
      feminineForm: Popálila jsem se.
      english: I’ve burnt myself.
      responses:
        - target: Čím?
          meaning: With what?
          answers:
            - target: Horkou vodou.
              english: Hot water.
            - target: Ohněm.
              english: Fire.
            - target: Něčím horkým.
              english: Something hot.
        - target: Zchladíme to a zavážeme.
          meaning: We’ll cool it and dress it.
    report-dog-bite:
      intent: report_dog_bite
      target: Kousl mě pes.
      english: I’ve been bitten by a dog.
      responses:
        - target: Víte, čí ten pes je?
          meaning: Do you know whose dog it is?
          answers:
            - target: Ano, mám kontakt na majitele.
              english: Yes, I have the owner’s details.
            - target: Ne, nevím.
              english: No, I don’t.
        - target: Ránu vyčistíme a zkontrolujeme očkování.
          meaning: We’ll clean the wound and check your vaccinations.
    report-tick-bite:
      intent: report_tick_bite
      target: Přisálo se mi klíště.
      english: I’ve been bitten by a tick.
      responses:
        - target: Je kolem toho červená skvrna?
          meaning: Is there a red patch around it?
          answers:
            - target: Ano, a zvětšuje se.
              english: Yes, and it’s growing.
            - target: Ne.
              english: No.
        - target: Když dostanete horečku nebo se objeví skvrna, jděte k lékaři.
          meaning: If you get a fever or a patch appears, see a doctor.
  Medical history:
    any-conditions:
      speakerRole: staff
      target: Léčíte se s něčím?
      english: Are you being treated for anything?
      responses:
        - target: Mám {condition}.
          meaning: I have {condition}.
          slots: {condition: condition=asthma}
        - target: Ne, s ničím.
          meaning: No, nothing.
    state-condition:
      intent: state_condition
      target: Mám {condition}.
      english: I have {condition}.
      slots: {condition: condition}
      responses:
        - target: Berete nějaké léky?
          meaning: Do you take any medicines?
          answers:
            - target: Ano, tady je seznam.
              english: Yes, here’s the list.
            - target: Ne, žádné.
              english: No, none.
        - target: Zapíšu to do karty.
          meaning: I’ll put that in your notes.
    state-pregnancy:
      intent: state_pregnancy
      target: Jsem {weeks} těhotenství.
      english: I’m {weeks} of my pregnancy.
      slots: {weeks: weeks}
      responses:
        - target: Probíhá těhotenství bez potíží?
          meaning: Has the pregnancy been free of problems?
          answers:
            - target: Ano, bez potíží.
              english: Yes, no problems.
            - target: Ne, je rizikové.
              english: No, it’s high-risk.
        - target: Pošlu vás na gynekologii.
          meaning: I’ll send you to gynaecology.
    state-regular-medicine:
      intent: state_regular_medicine
      target: Každý den užívám {medicine}.
      english: I take {medicine} every day.
      slots: {medicine: regular_medicine}
      responses:
        - target: V jaké dávce?
          meaning: At what dose?
          answers:
            - target: Je to tady na krabičce.
              english: It’s here on the box.
            - target: Napíšu vám to.
              english: I’ll write it down for you.
        - target: Dobře, budu s tím počítat.
          meaning: Good, I’ll take that into account.
    state-medicine-allergy:
      intent: state_medicine_allergy
      target: Mám alergii {medicine}.
      english: I’m allergic {medicine}.
      slots: {medicine: to_medicine}
      responses:
        - target: Jak se projevuje?
          meaning: What reaction do you get?
          answers:
            - target: Vyrážkou.
              english: A rash.
            - target: Otoky a dušností.
              english: Swelling and difficulty breathing.
        - target: Použijeme něco jiného.
          meaning: We’ll use something else.
    state-no-allergies:
      intent: state_no_allergies
      target: O žádné alergii nevím.
      english: I have no allergies that I know of.
      responses:
        - target: Dobře, zapíšu to.
          meaning: Good, I’ll note that.
        - target: Kdyby se objevila vyrážka, hned to řekněte.
          meaning: If a rash appears, say so at once.
  Examination:
    undress-breathe-deeply:
      speakerRole: staff
      target: Odložte si do pasu a zhluboka dýchejte.
      english: Undress to the waist and breathe deeply.
      responses:
        - target: Dobře.
          meaning: All right.
        - target: Při nádechu to bolí.
          meaning: It hurts when I breathe in.
    ask-condition-serious:
      intent: ask_condition_serious
      target: Je to vážné?
      english: Is it serious?
      responses:
        - target: Ne, za pár dní to přejde.
          meaning: No, it’ll pass in a few days.
        - target: To budeme vědět až podle výsledků.
          meaning: We won’t know until we have the results.
    ask-contagious:
      intent: ask_contagious
      target: Je to nakažlivé?
      english: Is it contagious?
      responses:
        - target: Ano, vyhýbejte se lidem.
          meaning: Yes, keep away from people.
        - target: Ne, není.
          meaning: No, it isn’t.
    ask-hospital-needed:
      intent: ask_hospital_needed
      target: Musím do nemocnice?
      english: Do I need to go to hospital?
      responses:
        - target: Ano, zavolám vám sanitku.
          meaning: Yes, I’ll call you an ambulance.
        - target: Ne, stačí klid na lůžku.
          meaning: No, bed rest is enough.
    ask-fit-to-fly:
      intent: ask_fit_to_fly
      target: Můžu s tím bezpečně letět?
      english: Is it safe for me to fly?
      responses:
        - target: Ano, letět můžete.
          meaning: Yes, you can fly.
        - target: Zatím ne, napíšu vám potvrzení.
          meaning: Not yet. I’ll write you a certificate.
    ask-new-prescription:
      intent: ask_new_prescription
      target: Můžete mi předepsat {medicine}?
      english: Could you write me a prescription for {medicine}?
      slots: {medicine: medicine=insulin}
      responses:
        - target: Ano, tenhle kód ukažte v lékárně.
          meaning: Yes, show this code at the pharmacy.
        - target: Potřebuji vidět zprávu od vašeho lékaře.
          meaning: I need to see a report from your doctor.
    ask-contact-family:
      intent: ask_contact_family
      target: Zavolejte prosím mé rodině.
      english: Please call my family.
      responses:
        - target: Na jaké číslo?
          meaning: On what number?
          answers:
            - target: Napíšu vám to.
              english: I’ll write it down for you.
            - target: Ukážu vám to v mobilu.
              english: I’ll show you on my phone.
        - target: Už jsme jim volali.
          meaning: We’ve already called them.
    ask-insurance-papers:
      intent: ask_insurance_papers
      target: Potřebuji lékařskou zprávu a doklad o zaplacení pro pojišťovnu.
      english: I need a medical report and a receipt for my insurance.
      responses:
        - target: Hned je vytisknu, zpráva bude česky.
          meaning: I’ll print them now. The report will be in Czech.
        - target: Doklad dostanete na pokladně.
          meaning: You’ll get the receipt at the cash desk.
  Dentist:
    need-dentist:
      intent: need_dentist
      target: Potřebuji zubaře. Hodně mě bolí zub.
      english: I need a dentist. I have bad toothache.
      responses:
        - target: Jděte na zubní pohotovost.
          meaning: Go to the emergency dental clinic.
        - target: Vezmeme vás i bez objednání.
          meaning: We’ll see you without an appointment.
    report-broken-tooth:
      intent: report_broken_tooth
      target: Zlomil se mi zub.
      english: I’ve broken a tooth.
      responses:
        - target: Provizorně ho opravím.
          meaning: I’ll repair it temporarily.
        - target: Bude muset ven.
          meaning: It will have to come out.
    report-lost-filling:
      intent: report_lost_filling
      target: Vypadla mi plomba.
      english: A filling has come out.
      responses:
        - target: Dám vám novou.
          meaning: I’ll give you a new one.
        - target: Chcete to umrtvit?
          meaning: Do you want it numbed?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
  In hospital:
    ask-accompany-patient:
      intent: ask_accompany_patient
      target: Můžu pacienta doprovodit?
      english: Can I come with the patient?
      responses:
        - target: Ano, pojďte s námi.
          meaning: Yes, come with us.
        - target: Ne, musíte přijít zvlášť.
          meaning: No, you’ll have to come separately.
    ask-find-patient:
      intent: ask_find_patient
      target: Hledám příbuzného, kterého sem přivezli.
      english: I’m looking for a relative who was brought here.
      responses:
        - target: Napište mi jméno a datum narození.
          meaning: Write down their name and date of birth.
        - target: Moment, podívám se.
          meaning: One moment, I’ll check.
    ask-discharge-time:
      intent: ask_discharge_time
      target: Kdy mě pustíte z nemocnice?
      english: When can I leave the hospital?
      responses:
        - target: Asi zítra.
          meaning: Probably tomorrow.
        - target: Záleží na výsledcích.
          meaning: It depends on the results.
  Pets:
    need-vet:
      intent: need_vet
      target: Mám nemocné zvíře. Kde najdu veterináře?
      english: My pet is ill. Where can I find a vet?
      responses:
        - target: Veterina je kousek odsud.
          meaning: There’s a vet’s close by.
        - target: Najdu vám číslo na pohotovost.
          meaning: I’ll find you the out-of-hours number.
