note: >-
  Ring a surgery, a Praxis, in the morning and say that it is urgent; a hospital’s emergency department is for serious cases. Bring your
  passport, insurance details and a list of your medicines. If you pay on the spot, keep the itemised bill for your insurer.
countryNotes:
  - countryCodes: [DE]
    text: >-
      Out of hours, ring 116117 for the doctor on call. An EHIC or a UK GHIC covers necessary treatment by doctors in the statutory system,
      marked “alle Kassen”.
  - countryCodes: [AT]
    text: >-
      A surgery is an Ordination, and 1450 gives health advice by phone. An EHIC or a UK GHIC covers a Kassenarzt but not a Wahlarzt, who is
      private.
  - countryCodes: [CH]
    text: >-
      A hospital is a Spital, and walk-in clinics are often called Permanence. Expect to pay part of the cost even with a health card, and
      check that yours is valid in Switzerland.
sections:
  Reception:
    have-appointment:
      speakerRole: staff
      target: Haben Sie einen Termin?
      english: Do you have an appointment?
      responses:
        - target: Ja, um {time}.
          meaning: Yes, at {time}.
          slots: {time: clock=10:00}
        - target: Nein, aber es ist dringend.
          meaning: No, but it’s urgent.
    how-insured:
      speakerRole: staff
      target: Wie sind Sie versichert?
      english: How are you insured?
      responses:
        - target: Ich habe eine Reiseversicherung.
          meaning: I have travel insurance.
        - target: Hier ist meine Krankenversicherungskarte.
          meaning: Here’s my health insurance card.
        - target: Ich zahle selbst.
          meaning: I’m paying for myself.
    book-doctor-appointment:
      intent: book_doctor_appointment
      target: Ich hätte gern so bald wie möglich einen Termin.
      english: I’d like an appointment as soon as possible.
      responses:
        - target: Kommen Sie heute um elf.
          meaning: Come at eleven today.
        - target: Was haben Sie für Beschwerden?
          meaning: What are your symptoms?
          answers:
            - target: Ich habe {symptom}.
              english: I have {symptom}.
              slots: {symptom: symptom}
            - target: '{part} tut weh.'
              english: '{part} hurts.'
              slots: {part: body_part}
    ask-english-speaking-doctor:
      intent: ask_english_speaking_doctor
      target: Gibt es einen Arzt, der Englisch spricht?
      english: Is there a doctor who speaks English?
      responses:
        - target: Ja, die Frau Doktor spricht Englisch.
          meaning: Yes, the doctor speaks English.
        - target: Heute nicht, aber eine Kollegin kann übersetzen.
          meaning: Not today, but a colleague can translate.
    ask-female-doctor:
      intent: ask_female_doctor
      target: Könnte mich eine Ärztin untersuchen?
      english: Could I see a female doctor?
      responses:
        - target: Ja, Sie müssten nur etwas warten.
          meaning: Yes, you’d just have to wait a little.
        - target: Heute ist leider keine Ärztin da.
          meaning: There’s no female doctor here today, I’m afraid.
    ask-doctor-visit:
      intent: ask_doctor_visit
      target: Kann ein Arzt zu mir ins Hotel kommen?
      english: Can a doctor come to my hotel?
      responses:
        - target: Ja, wie ist die Adresse?
          meaning: Yes, what’s the address?
          answers:
            - target: Hier ist die Adresse.
              english: Here’s the address.
            - target: Ich gebe Ihnen die Rezeption.
              english: I’ll pass you to reception.
        - target: Wir machen keine Hausbesuche.
          meaning: We don’t make house calls.
    state-urgent-case:
      intent: state_urgent_case
      target: Es ist dringend.
      english: It’s urgent.
      responses:
        - target: Kommen Sie gleich mit.
          meaning: Come with me right away.
        - target: Dann gehen Sie bitte in die Notaufnahme.
          meaning: Then please go to the emergency department.
    present-health-insurance:
      intent: present_health_insurance
      target: Hier sind meine Versicherungsdaten.
      english: Here are my health insurance details.
      responses:
        - target: Danke, ich brauche auch Ihren Ausweis.
          meaning: Thank you; I need your ID too.
        - target: Sie müssen zuerst zahlen und die Rechnung dann einreichen.
          meaning: You have to pay first and then claim.
    health-card-accepted:
      countryCodes: [DE, AT]
      target: Kann ich mit dieser Karte als Kassenpatient behandelt werden?
      feminineForm: Kann ich mit dieser Karte als Kassenpatientin behandelt werden?
      english: Can I be treated as a state-insured patient with this card?
      responses:
        - target: Ja, füllen Sie bitte dieses Formular aus.
          meaning: Yes, please fill in this form.
        - target: Nein, wir behandeln nur privat.
          meaning: No, we only treat privately.
    own-share:
      answerInput: price
      countryCodes: [CH]
      target: Wie viel muss ich mit dieser Karte selbst bezahlen?
      english: How much do I have to pay myself with this card?
      responses:
        - target: Sie zahlen eine Pauschale.
          meaning: You pay a flat contribution.
        - target: Mit dieser Karte leider alles.
          meaning: All of it with this card, I’m afraid.
    ask-consultation-cost:
      intent: ask_consultation_cost
      target: Was kostet die Untersuchung?
      english: How much is the consultation?
      responses:
        - target: Das hängt von der Behandlung ab.
          meaning: That depends on the treatment.
        - target: Ich schreibe Ihnen den Betrag auf.
          meaning: I’ll write the amount down for you.
  Symptoms:
    what-is-wrong:
      speakerRole: staff
      target: Was fehlt Ihnen denn?
      english: What seems to be the trouble?
      responses:
        - target: Ich habe {symptom}.
          meaning: I have {symptom}.
          slots: {symptom: symptom}
        - target: '{part} tut weh.'
          meaning: '{part} hurts.'
          slots: {part: body_part}
    report-unwell:
      intent: report_unwell
      target: Ich fühle mich nicht wohl.
      english: I feel unwell.
      responses:
        - target: Seit wann geht es Ihnen so?
          meaning: How long have you felt like this?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: since_duration}
            - target: Seit heute früh.
              english: Since this morning.
        - target: Ich messe erst einmal Fieber und Blutdruck.
          meaning: I’ll take your temperature and blood pressure first.
    report-pain-here:
      intent: report_pain_here
      target: Hier tut es weh.
      english: It hurts here.
      responses:
        - target: Auch wenn ich hier drücke?
          meaning: When I press here too?
          answers:
            - target: Ja, sehr.
              english: Yes, a lot.
            - target: Nur ein bisschen.
              english: Only a little.
            - target: Nein.
              english: No.
        - target: Wie stark, von eins bis zehn?
          meaning: How bad, from one to ten?
          answers:
            - target: Etwa {level}.
              english: About {level}.
              slots: {level: pain_level}
            - target: Kaum auszuhalten.
              english: Almost unbearable.
    report-body-part-pain:
      intent: report_body_part_pain
      target: '{part} tut weh.'
      english: '{part} hurts.'
      slots: {part: body_part}
      responses:
        - target: Ist der Schmerz stechend oder dumpf?
          meaning: Is the pain sharp or dull?
          answers:
            - target: Stechend.
              english: Sharp.
            - target: Dumpf.
              english: Dull.
            - target: Eher brennend.
              english: More of a burning.
        - target: Ich sehe mir das an.
          meaning: I’ll take a look.
    report-symptom:
      intent: report_symptom
      target: Ich habe {symptom}.
      english: I have {symptom}.
      slots: {symptom: symptom}
      responses:
        - target: Seit wann?
          meaning: Since when?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: since_duration}
            - target: Seit heute.
              english: Since today.
        - target: Haben Sie schon etwas dagegen genommen?
          meaning: Have you taken anything for it?
          answers:
            - target: Ja, {medicine}.
              english: Yes, {medicine}.
              slots: {medicine: symptom_remedy}
            - target: Nein, noch nicht.
              english: No, not yet.
    state-symptom-duration:
      intent: state_symptom_duration
      target: Ich habe das {duration}.
      english: I’ve had it {duration}.
      slots: {duration: since_duration}
      responses:
        - target: Wird es besser oder schlimmer?
          meaning: Is it getting better or worse?
          answers:
            - target: Schlimmer.
              english: Worse.
            - target: Etwas besser.
              english: A little better.
            - target: Es bleibt gleich.
              english: It’s staying the same.
        - target: Gut, dass Sie gekommen sind.
          meaning: It’s good that you came.
    report-vomiting:
      intent: report_vomiting
      target: Ich muss mich ständig übergeben.
      english: I keep vomiting.
      responses:
        - target: Können Sie Wasser bei sich behalten?
          meaning: Can you keep water down?
          answers:
            - target: Ja, ein bisschen.
              english: Yes, a little.
            - target: Nein, gar nichts.
              english: No, nothing at all.
        - target: Sie bekommen eine Infusion.
          meaning: We’ll put you on a drip.
    report-dizziness:
      intent: report_dizziness
      target: Mir ist schwindelig.
      english: I feel dizzy.
      responses:
        - target: Legen Sie sich bitte hin.
          meaning: Please lie down.
        - target: Waren Sie ohnmächtig?
          meaning: Did you faint?
          answers:
            - target: Ja, kurz.
              english: Yes, briefly.
            - target: Nein.
              english: No.
    report-heatstroke:
      intent: report_heatstroke
      target: Ich glaube, es ist ein Hitzschlag.
      english: I think it’s heatstroke.
      responses:
        - target: Wir müssen sofort kühlen.
          meaning: We need to start cooling at once.
        - target: Ich wähle sofort den Notruf.
          meaning: I’m calling the emergency number right now.
    report-baby-not-drinking:
      intent: report_baby_not_drinking
      target: Mein Baby ist krank und trinkt nicht.
      english: My baby is ill and won’t drink.
      responses:
        - target: Wann war die Windel zuletzt nass?
          meaning: When was the last wet nappy?
          answers:
            - target: Gegen {time}.
              english: At about {time}.
              slots: {time: clock}
            - target: Das weiß ich nicht.
              english: I don’t know.
            - target: Gestern.
              english: Yesterday.
        - target: Kommen Sie mit dem Baby sofort herein.
          meaning: Bring the baby straight in.
    report-panic-attack:
      intent: report_panic_attack
      target: Ich habe eine Panikattacke.
      english: I’m having a panic attack.
      responses:
        - target: Ich bleibe bei Ihnen, atmen Sie langsam aus.
          meaning: I’ll stay with you; breathe out slowly.
        - target: Hatten Sie das schon einmal?
          meaning: Have you had one before?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein, noch nie.
              english: No, never.
  Injuries:
    report-possible-fracture:
      intent: report_possible_fracture
      target: Ich glaube, es ist gebrochen.
      english: I think it’s broken.
      responses:
        - target: Das müssen wir röntgen.
          meaning: We need to X-ray it.
        - target: Können Sie es bewegen?
          meaning: Can you move it?
          answers:
            - target: Ja, ein bisschen.
              english: Yes, a little.
            - target: Nein.
              english: No.
    report-twisted-ankle:
      intent: report_twisted_ankle
      target: Ich bin mit dem Fuß umgeknickt.
      english: I’ve twisted my ankle.
      responses:
        - target: Das ist nur verstaucht.
          meaning: It’s only sprained.
        - target: Können Sie auftreten?
          meaning: Can you put weight on it?
          answers:
            - target: Nur unter Schmerzen.
              english: Only with pain.
            - target: Nein.
              english: No.
    report-head-injury:
      intent: report_head_injury
      target: Ich habe mir den Kopf angeschlagen.
      english: I hit my head.
      responses:
        - target: Waren Sie bewusstlos?
          meaning: Did you lose consciousness?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Nehmen Sie Blutverdünner?
          meaning: Do you take blood thinners?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
    report-cut:
      intent: report_cut
      target: Ich habe mich geschnitten.
      english: I’ve cut myself.
      responses:
        - target: Das muss genäht werden.
          meaning: That needs stitches.
        - target: Sind Sie gegen Tetanus geimpft?
          meaning: Are you vaccinated against tetanus?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
            - target: Das weiß ich nicht.
              english: I don’t know.
    report-burn:
      intent: report_burn
      target: Ich habe mich verbrannt.
      english: I’ve burnt myself.
      responses:
        - target: Wie ist das passiert?
          meaning: How did it happen?
          answers:
            - target: Durch heißes Wasser.
              english: With hot water.
            - target: Ich habe etwas Heißes angefasst.
              english: I touched something hot.
            - target: Durch eine offene Flamme.
              english: With an open flame.
        - target: Wir kühlen und verbinden das.
          meaning: We’ll cool it and dress it.
    report-dog-bite:
      intent: report_dog_bite
      target: Mich hat ein Hund gebissen.
      english: I’ve been bitten by a dog.
      responses:
        - target: Wissen Sie, wem er gehört?
          meaning: Do you know who owns it?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
        - target: Wir reinigen die Wunde und prüfen Ihren Impfschutz.
          meaning: We’ll clean the wound and check your vaccinations.
    report-tick-bite:
      intent: report_tick_bite
      target: Ich habe einen Zeckenbiss.
      english: I’ve been bitten by a tick.
      responses:
        - target: Sind Sie gegen FSME geimpft?
          meaning: Are you vaccinated against tick-borne encephalitis?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Kommen Sie wieder, wenn Sie Fieber oder eine Rötung bekommen.
          meaning: Come back if you get a fever or any redness.
  Medical history:
    state-condition:
      intent: state_condition
      target: Ich habe {condition}.
      english: I have {condition}.
      slots: {condition: condition}
      responses:
        - target: Nehmen Sie deswegen Medikamente?
          meaning: Do you take any medicine for that?
          answers:
            - target: Ja, hier ist die Liste.
              english: Yes, here’s the list.
            - target: Nein.
              english: No.
        - target: Danke, das ist wichtig zu wissen.
          meaning: Thank you; that’s important to know.
    state-pregnancy:
      intent: state_pregnancy
      target: Ich bin {weeks} schwanger.
      english: I’m pregnant, {weeks}.
      slots: {weeks: pregnancy_weeks}
      responses:
        - target: Gab es bisher Komplikationen?
          meaning: Have there been any complications so far?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
        - target: Das berücksichtigen wir bei der Behandlung.
          meaning: We’ll take that into account in your treatment.
    state-regular-medicine:
      intent: state_regular_medicine
      target: Ich nehme jeden Tag {medicine}.
      english: I take {medicine} every day.
      slots: {medicine: medicine_taken}
      responses:
        - target: In welcher Dosis?
          meaning: At what dose?
          answers:
            - target: Hier ist die Packung.
              english: Here’s the packet.
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Ich notiere das.
          meaning: I’ll make a note of that.
    state-medicine-allergy:
      intent: state_medicine_allergy
      target: Ich bin allergisch gegen {medicine}.
      english: I’m allergic to {medicine}.
      slots: {medicine: medicine_allergen}
      responses:
        - target: Wie reagieren Sie darauf?
          meaning: How do you react to it?
          answers:
            - target: Mit Ausschlag.
              english: With a rash.
            - target: Mit Atemnot.
              english: With difficulty breathing.
            - target: Mit einem allergischen Schock.
              english: With anaphylaxis.
        - target: Das trage ich sofort ein.
          meaning: I’ll record that right away.
    state-no-allergies:
      intent: state_no_allergies
      target: Mir sind keine Allergien bekannt.
      english: I have no allergies that I know of.
      responses:
        - target: Gut, danke.
          meaning: Good, thank you.
        - target: Sagen Sie sofort Bescheid, wenn Ihnen komisch wird.
          meaning: Tell us at once if you feel strange.
  The examination:
    undress:
      speakerRole: staff
      target: Machen Sie bitte den Oberkörper frei und atmen Sie tief ein.
      english: Please undress to the waist and breathe in deeply.
      responses:
        - target: In Ordnung.
          meaning: All right.
        - target: Kann bitte jemand dabei sein?
          meaning: Can someone else be present, please?
    ask-condition-serious:
      intent: ask_condition_serious
      target: Ist es etwas Ernstes?
      english: Is it serious?
      responses:
        - target: Nein, das ist bald vorbei.
          meaning: No, it’ll soon pass.
        - target: Das wissen wir erst nach der Blutuntersuchung.
          meaning: We won’t know until after the blood test.
    ask-contagious:
      intent: ask_contagious
      target: Ist das ansteckend?
      english: Is it contagious?
      responses:
        - target: Ja, halten Sie Abstand zu anderen.
          meaning: Yes, keep away from others.
        - target: Nein, keine Sorge.
          meaning: No, don’t worry.
    ask-hospital-needed:
      intent: ask_hospital_needed
      target: Muss ich ins Krankenhaus?
      english: Do I need to go to hospital?
      responses:
        - target: Ja, ich weise Sie ein.
          meaning: Yes, I’m having you admitted.
        - target: Nein, Ruhe genügt.
          meaning: No, rest is enough.
    ask-fit-to-fly:
      intent: ask_fit_to_fly
      target: Kann ich in diesem Zustand fliegen?
      english: Am I fit to fly in this condition?
      responses:
        - target: Ja, da spricht nichts dagegen.
          meaning: Yes, there’s no reason not to.
        - target: Nein, verschieben Sie den Flug.
          meaning: No, postpone your flight.
    ask-new-prescription:
      intent: ask_new_prescription
      target: Könnten Sie mir {medicine} verschreiben?
      english: Could you write me a prescription for {medicine}?
      slots: {medicine: medicine=insulin}
      responses:
        - target: Haben Sie einen Arztbrief oder die Packung dabei?
          meaning: Do you have a doctor’s letter or the packet with you?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Dazu muss ich Sie erst untersuchen.
          meaning: I need to examine you first.
    how-to-take:
      answerInput: dose
      target: Wie soll ich das Medikament einnehmen?
      english: How should I take the medicine?
      responses:
        - target: Ich schreibe es Ihnen genau auf.
          meaning: I’ll write it down for you exactly.
        - target: Die Dosierung steht auf dem Rezept.
          meaning: The dose is on the prescription.
    ask-contact-family:
      intent: ask_contact_family
      target: Bitte rufen Sie meine Familie an.
      english: Please call my family.
      responses:
        - target: Unter welcher Nummer?
          meaning: On what number?
          answers:
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
        - target: Das haben wir schon getan.
          meaning: We already have.
    ask-insurance-papers:
      intent: ask_insurance_papers
      target: Ich brauche einen Arztbericht und eine Quittung für meine Versicherung.
      english: I need a medical report and a receipt for my insurance.
      responses:
        - target: Beides bekommen Sie am Empfang.
          meaning: You’ll get both at reception.
        - target: Die Rechnung kommt per Post.
          meaning: The bill will come by post.
  The dentist:
    need-dentist:
      intent: need_dentist
      target: Ich brauche einen Zahnarzt. Ich habe starke Zahnschmerzen.
      english: I need a dentist. I have bad toothache.
      responses:
        - target: Kommen Sie gleich vorbei, aber rechnen Sie mit Wartezeit.
          meaning: Come straight over, but expect a wait.
        - target: Heute hat nur der Notdienst offen.
          meaning: Only the emergency service is open today.
    report-broken-tooth:
      intent: report_broken_tooth
      target: Mir ist ein Zahn abgebrochen.
      english: I’ve broken a tooth.
      responses:
        - target: Haben Sie das Stück noch?
          meaning: Do you still have the piece?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Ich versorge ihn provisorisch.
          meaning: I’ll do a temporary repair.
    report-lost-filling:
      intent: report_lost_filling
      target: Mir ist eine Füllung herausgefallen.
      english: A filling has come out.
      responses:
        - target: Möchten Sie eine Betäubung?
          meaning: Would you like an anaesthetic?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, danke.
              english: No, thank you.
        - target: Ich mache Ihnen eine neue.
          meaning: I’ll give you a new one.
  In hospital:
    ask-accompany-patient:
      intent: ask_accompany_patient
      target: Darf ich als Begleitperson mitkommen?
      english: Can I come with the patient?
      responses:
        - target: Ja, eine Person darf mit.
          meaning: Yes, one person may come.
        - target: Nein, das geht leider nicht.
          meaning: No, I’m afraid that isn’t possible.
    ask-find-patient:
      intent: ask_find_patient
      target: Ich suche jemanden aus meiner Familie, der hier eingeliefert wurde.
      english: I’m looking for a relative who was brought here.
      responses:
        - target: Wie ist der Name?
          meaning: What’s the name?
          answers:
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
        - target: Bitte fragen Sie in der Notaufnahme.
          meaning: Please ask at the emergency department.
    ask-discharge-time:
      intent: ask_discharge_time
      target: Wann kann ich das Krankenhaus verlassen?
      english: When can I leave the hospital?
      responses:
        - target: Wahrscheinlich morgen.
          meaning: Probably tomorrow.
        - target: Wir müssen erst die Ergebnisse abwarten.
          meaning: We have to wait for the results first.
  The vet:
    need-vet:
      intent: need_vet
      target: Mein Haustier ist krank. Wo finde ich einen Tierarzt?
      english: My pet is ill. Where can I find a vet?
      responses:
        - target: Ich schreibe Ihnen die Adresse auf.
          meaning: I’ll write down the address for you.
        - target: Um diese Zeit hat nur die Tierklinik geöffnet.
          meaning: Only the animal hospital is open at this hour.
