note: >-
  Bring your passport, insurance details and the packets of any medicines you take. Address a doctor as “dottore” or “dottoressa”. For
  anything serious, go to the “pronto soccorso” or call 112.
countryNotes:
  - countryCodes: [IT]
    text: >-
      At night and at weekends, the “guardia medica” sees cases that are not emergencies. An EHIC or UK GHIC covers necessary state care,
      though you may pay a charge called a “ticket”. Private doctors charge in full.
  - countryCodes: [CH]
    text: >-
      Care is expensive and you may be asked to pay first, so keep every bill for your insurer. Out of hours, ask for the “medico di
      picchetto”. The ambulance number is 144.
sections:
  Reception:
    do-you-have-appointment:
      speakerRole: staff
      target: Ha un appuntamento?
      english: Do you have an appointment?
      responses:
        - target: Sì, {time}.
          meaning: Yes, {time}.
          slots: {time: at_time}
        - target: No, ma è urgente.
          meaning: No, but it’s urgent.
    book-doctor-appointment:
      intent: book_doctor_appointment
      target: Vorrei un appuntamento il prima possibile.
      english: I’d like an appointment as soon as possible.
      responses:
        - target: C’è posto oggi alle quattro.
          meaning: There’s a slot at four today.
        - target: Qual è il problema?
          meaning: What’s the problem?
          answers:
            - target: Ho {symptom}.
              english: I have {symptom}.
              slots: {symptom: symptom}
            - target: Mi fa male {part}.
              english: '{part} hurts.'
              slots: {part: body_part}
    ask-english-speaking-doctor:
      intent: ask_english_speaking_doctor
      target: C’è un medico che parla inglese?
      english: Is there a doctor who speaks English?
      responses:
        - target: Sì, la dottoressa lo parla.
          meaning: Yes, the doctor speaks it.
        - target: No, ma cerchiamo un interprete.
          meaning: No, but we’ll look for an interpreter.
    ask-female-doctor:
      intent: ask_female_doctor
      target: Potrebbe visitarmi una dottoressa?
      english: Could I see a female doctor?
      responses:
        - target: Sì, ma c’è da aspettare.
          meaning: Yes, but there’s a wait.
        - target: Oggi no, ma può essere presente un’infermiera.
          meaning: Not today, but a female nurse can be present.
    ask-doctor-visit:
      intent: ask_doctor_visit
      target: Può venire un medico in albergo?
      english: Can a doctor come to my hotel?
      responses:
        - target: Sì, mi dia l’indirizzo.
          meaning: Yes, give me the address.
        - target: No, deve venire in ambulatorio.
          meaning: No, you need to come to the surgery.
    state-urgent-case:
      intent: state_urgent_case
      target: È urgente.
      english: It’s urgent.
      responses:
        - target: Avviso subito il medico.
          meaning: I’ll tell the doctor at once.
        - target: Allora vada al pronto soccorso.
          meaning: Then go to the emergency department.
    present-health-insurance:
      intent: present_health_insurance
      target: Ecco i dati della mia assicurazione sanitaria.
      english: Here are my health insurance details.
      responses:
        - target: Grazie, faccio una copia.
          meaning: Thank you, I’ll make a copy.
        - target: Deve pagare ora e chiedere il rimborso.
          meaning: You need to pay now and claim it back.
    european-health-card:
      target: Accettate la tessera sanitaria europea?
      english: Do you accept the European health card?
      responses:
        - target: Sì, insieme a un documento.
          meaning: Yes, together with ID.
        - countryCodes: [IT]
          target: No, questo è uno studio privato.
          meaning: No, this is a private practice.
        - target: Sì, ma una parte resta a suo carico.
          meaning: Yes, but you pay part of the cost.
    ask-consultation-cost:
      intent: ask_consultation_cost
      target: Quanto costa la visita?
      english: How much is the consultation?
      responses:
        - countryCodes: [IT]
          target: Ottanta euro.
          meaning: Eighty euros.
        - countryCodes: [CH]
          target: Circa centocinquanta franchi.
          meaning: About a hundred and fifty francs.
        - target: Dipende dagli esami.
          meaning: It depends on the tests.
    reach-out-of-hours-doctor:
      answerInput: number
      countryCodes: [IT]
      target: Come contatto la guardia medica?
      english: How do I reach the out-of-hours doctor?
      responses:
        - target: Le scrivo il numero.
          meaning: I’ll write down the number.
        - target: L’ambulatorio apre alle otto di sera.
          meaning: The surgery opens at eight in the evening.
  Symptoms:
    what-is-wrong:
      speakerRole: staff
      target: Mi dica, che disturbi ha?
      english: Tell me, what’s the trouble?
      responses:
        - target: Ho {symptom}.
          meaning: I have {symptom}.
          slots: {symptom: symptom}
        - target: Mi fa male {part}.
          meaning: '{part} hurts.'
          slots: {part: body_part}
    report-unwell:
      intent: report_unwell
      target: Non mi sento bene.
      english: I feel unwell.
      responses:
        - target: Da quanto tempo?
          meaning: For how long?
          answers:
            - target: Da {duration}.
              english: For {duration}.
              slots: {duration: elapsed_time}
            - target: Da stamattina.
              english: Since this morning.
        - target: Si sieda, le misuro la pressione.
          meaning: Sit down. I’ll take your blood pressure.
    report-pain-here:
      intent: report_pain_here
      target: Mi fa male qui.
      english: It hurts here.
      responses:
        - target: Quanto, da uno a dieci?
          meaning: How much, from one to ten?
          answers:
            - target: Direi {score}.
              english: I’d say {score}.
              slots: {score: pain_score}
            - target: È insopportabile.
              english: It’s unbearable.
        - target: Fa male se premo?
          meaning: Does it hurt if I press?
          answers:
            - target: Sì, molto.
              english: Yes, a lot.
            - target: Un po’.
              english: A little.
            - target: No.
              english: No.
    report-body-part-pain:
      intent: report_body_part_pain
      target: Mi fa male {part}.
      english: '{part} hurts.'
      slots: {part: body_part}
      responses:
        - target: Il dolore è continuo?
          meaning: Is the pain constant?
          answers:
            - target: Sì, è continuo.
              english: Yes, it’s constant.
            - target: No, va e viene.
              english: No, it comes and goes.
        - target: Mi faccia vedere.
          meaning: Let me see.
    report-symptom:
      intent: report_symptom
      target: Ho {symptom}.
      english: I have {symptom}.
      slots: {symptom: symptom}
      responses:
        - target: Da quanto tempo?
          meaning: For how long?
          answers:
            - target: Da {duration}.
              english: For {duration}.
              slots: {duration: elapsed_time}
            - target: Da ieri sera.
              english: Since last night.
        - target: Ha preso qualcosa?
          meaning: Have you taken anything?
          answers:
            - target: Sì, ho preso {medicine}.
              english: Yes, I’ve taken {medicine}.
              slots: {medicine: taken_medicine=paracetamol}
            - target: No, niente.
              english: No, nothing.
    state-symptom-duration:
      intent: state_symptom_duration
      target: Sto così da {duration}.
      english: I’ve been like this for {duration}.
      slots: {duration: elapsed_time}
      responses:
        - target: Sta peggiorando?
          meaning: Is it getting worse?
          answers:
            - target: Sì, peggiora.
              english: Yes, it’s getting worse.
            - target: No, è sempre uguale.
              english: No, it’s the same.
        - target: Facciamo qualche esame.
          meaning: Let’s do some tests.
    report-vomiting:
      intent: report_vomiting
      target: Continuo a vomitare.
      english: I keep vomiting.
      responses:
        - target: Riesce a trattenere i liquidi?
          meaning: Can you keep liquids down?
          answers:
            - target: Sì, a piccoli sorsi.
              english: Yes, in small sips.
            - target: No, niente.
              english: No, nothing.
        - target: Le facciamo una flebo.
          meaning: We’ll put you on a drip.
    report-dizziness:
      intent: report_dizziness
      target: Mi gira la testa.
      english: I feel dizzy.
      responses:
        - target: Si sdrai qui.
          meaning: Lie down here.
        - target: Ha perso conoscenza?
          meaning: Did you pass out?
          answers:
            - target: Sì, per un momento.
              english: Yes, for a moment.
            - target: No.
              english: No.
    report-heatstroke:
      intent: report_heatstroke
      target: Credo sia un colpo di calore.
      english: I think it’s heatstroke.
      responses:
        - target: Bisogna abbassare subito la temperatura.
          meaning: We need to bring the temperature down at once.
        - target: Chiamo un’ambulanza.
          meaning: I’m calling an ambulance.
    report-baby-not-drinking:
      intent: report_baby_not_drinking
      target: Il mio bambino sta male e non vuole bere.
      english: My baby is ill and won’t drink.
      responses:
        - target: Che età ha?
          meaning: How old is the baby?
          answers:
            - target: Ha {age}.
              english: '{age} old.'
              slots: {age: baby_age}
            - target: Ha meno di un mese.
              english: Less than a month old.
            - target: Ha {age}.
              english: The baby is {age}.
              slots: {age: young_child_age=1}
        - target: Lo porti subito al pronto soccorso.
          meaning: Take the baby to the emergency department now.
    report-panic-attack:
      intent: report_panic_attack
      target: Ho un attacco di panico.
      english: I’m having a panic attack.
      responses:
        - target: Respiri lentamente, resto con lei.
          meaning: Breathe slowly. I’ll stay with you.
        - target: Le è già successo?
          meaning: Has it happened before?
          answers:
            - target: Sì, altre volte.
              english: Yes, it has.
            - target: No, è la prima volta.
              english: No, it’s the first time.
  Injuries:
    report-possible-fracture:
      intent: report_possible_fracture
      target: Credo che ci sia una frattura.
      english: I think it’s broken.
      responses:
        - target: Serve una radiografia.
          meaning: You need an X-ray.
        - target: Riesce a fare questo movimento?
          meaning: Can you make this movement?
          answers:
            - target: Sì, ma fa male.
              english: Yes, but it hurts.
            - target: No, non riesco.
              english: No, I can’t.
    report-twisted-ankle:
      intent: report_twisted_ankle
      target: Ho preso una storta alla caviglia.
      english: I’ve twisted my ankle.
      responses:
        - target: Riesce ad appoggiare il piede?
          meaning: Can you put weight on the foot?
          answers:
            - target: Sì, un po’.
              english: Yes, a little.
            - target: No, non riesco.
              english: No, I can’t.
        - target: Le faccio una fasciatura.
          meaning: I’ll bandage it.
    report-head-injury:
      intent: report_head_injury
      target: Ho battuto la testa.
      english: I hit my head.
      responses:
        - target: Ha perso conoscenza o ha vomitato?
          meaning: Did you pass out or vomit?
          answers:
            - target: Ho perso conoscenza.
              english: I passed out.
            - target: Ho vomitato.
              english: I vomited.
            - target: No, nessuna delle due cose.
              english: No, neither.
        - target: Deve restare in osservazione.
          meaning: You need to stay under observation.
    report-cut:
      intent: report_cut
      target: Mi sono tagliato.
      feminineForm: Mi sono tagliata.
      english: I’ve cut myself.
      responses:
        - target: Servono dei punti.
          meaning: You need stitches.
        - target: Ha fatto l’antitetanica?
          meaning: Have you had a tetanus jab?
          answers:
            - target: Sì, negli ultimi dieci anni.
              english: Yes, in the last ten years.
            - target: No.
              english: No.
            - target: Non ricordo.
              english: I don’t remember.
    report-burn:
      intent: report_burn
      target: Mi sono ustionato.
      feminineForm: Mi sono ustionata.
      english: I’ve burnt myself.
      responses:
        - target: Con che cosa?
          meaning: With what?
          answers:
            - target: Con l’acqua bollente.
              english: With boiling water.
            - target: Con il fuoco.
              english: With a flame.
            - target: Con un oggetto caldo.
              english: On something hot.
        - target: Le faccio una medicazione.
          meaning: I’ll put a dressing on it.
    report-dog-bite:
      intent: report_dog_bite
      target: Mi ha morso un cane.
      english: I’ve been bitten by a dog.
      responses:
        - target: Sa di chi è il cane?
          meaning: Do you know whose dog it is?
          answers:
            - target: Sì, ho il numero del padrone.
              english: Yes, I have the owner’s number.
            - target: No, era un randagio.
              english: No, it was a stray.
            - target: Non lo so.
              english: I don’t know.
        - target: Bisogna pulire bene la ferita.
          meaning: The wound needs cleaning thoroughly.
    report-tick-bite:
      intent: report_tick_bite
      target: Mi ha punto una zecca.
      english: I’ve been bitten by a tick.
      responses:
        - target: È ancora attaccata?
          meaning: Is it still attached?
          answers:
            - target: Sì, è qui.
              english: Yes, it’s here.
            - target: No, l’ho tolta.
              english: No, I removed it.
        - target: Se compare una macchia rossa o la febbre, torni subito.
          meaning: If a red patch or a fever appears, come straight back.
  Your history:
    any-conditions:
      speakerRole: staff
      target: Soffre di qualche malattia?
      english: Do you have any medical conditions?
      responses:
        - target: Sì, ho {condition}.
          meaning: Yes, I have {condition}.
          slots: {condition: condition=asthma}
        - target: No, nessuna.
          meaning: No, none.
    state-condition:
      intent: state_condition
      target: Ho {condition}.
      english: I have {condition}.
      slots: {condition: condition}
      responses:
        - target: Che farmaci prende?
          meaning: What medicines do you take?
          answers:
            - target: Prendo {medicine}.
              english: I take {medicine}.
              slots: {medicine: regular_medicine}
            - target: Ecco la lista.
              english: Here’s the list.
            - target: Nessuno.
              english: None.
        - target: Lo segno in cartella.
          meaning: I’ll put it in your notes.
    state-pregnancy:
      intent: state_pregnancy
      target: Sono incinta di {weeks}.
      english: I’m {weeks} pregnant.
      slots: {weeks: week_count}
      responses:
        - target: Ha dolori o perdite di sangue?
          meaning: Do you have any pain or bleeding?
          answers:
            - target: Ho dei dolori.
              english: I have some pain.
            - target: Perdo sangue.
              english: I’m bleeding.
            - target: No, niente.
              english: No, nothing.
        - target: Chiamo la ginecologa.
          meaning: I’ll call the gynaecologist.
    state-regular-medicine:
      intent: state_regular_medicine
      target: Prendo {medicine} tutti i giorni.
      english: I take {medicine} every day.
      slots: {medicine: regular_medicine}
      responses:
        - target: A che dosaggio?
          meaning: At what dose?
          answers:
            - target: È scritto sulla confezione.
              english: It’s written on the packet.
            - target: Glielo scrivo.
              english: I’ll write it down for you.
        - target: Ne terrò conto.
          meaning: I’ll take that into account.
    state-medicine-allergy:
      intent: state_medicine_allergy
      target: Sono allergico {medicine}.
      feminineForm: Sono allergica {medicine}.
      english: I’m allergic {medicine}.
      slots: {medicine: to_medicine}
      responses:
        - target: Che reazione ha avuto?
          meaning: What reaction did you have?
          answers:
            - target: Un’eruzione cutanea.
              english: A rash.
            - target: Gonfiore e difficoltà a respirare.
              english: Swelling and difficulty breathing.
            - target: Uno shock anafilattico.
              english: Anaphylactic shock.
        - target: Useremo un’alternativa.
          meaning: We’ll use an alternative.
    state-no-allergies:
      intent: state_no_allergies
      target: Che io sappia, non ho allergie.
      english: I have no allergies that I know of.
      responses:
        - target: Bene, lo segno.
          meaning: Good, I’ll note that.
        - target: Se nota una reazione, mi avvisi subito.
          meaning: If you notice a reaction, tell me at once.
  The examination:
    lie-down-breathe:
      speakerRole: staff
      target: Si sdrai e faccia un respiro profondo.
      english: Lie down and take a deep breath.
      responses:
        - target: Va bene così?
          meaning: Like this?
        - target: Mi fa male quando respiro.
          meaning: It hurts when I breathe.
    ask-condition-serious:
      intent: ask_condition_serious
      target: È grave?
      english: Is it serious?
      responses:
        - target: No, passa in pochi giorni.
          meaning: No, it will clear up in a few days.
        - target: Servono altri esami per saperlo.
          meaning: We need more tests to know.
    ask-contagious:
      intent: ask_contagious
      target: È contagioso?
      english: Is it contagious?
      responses:
        - target: Sì, eviti i contatti per qualche giorno.
          meaning: Yes, avoid contact for a few days.
        - target: No, non è contagioso.
          meaning: No, it isn’t contagious.
    ask-hospital-needed:
      intent: ask_hospital_needed
      target: Devo andare in ospedale?
      english: Do I need to go to hospital?
      responses:
        - target: Sì, subito.
          meaning: Yes, straight away.
        - target: No, solo se peggiora.
          meaning: No, only if it gets worse.
    ask-fit-to-fly:
      intent: ask_fit_to_fly
      target: Posso prendere l’aereo senza rischi?
      english: Is it safe for me to fly?
      responses:
        - target: Sì, può volare.
          meaning: Yes, you can fly.
        - target: Per ora no, le faccio un certificato.
          meaning: Not for now. I’ll write you a certificate.
    ask-new-prescription:
      intent: ask_new_prescription
      target: Mi può prescrivere {medicine}?
      english: Could you write me a prescription for {medicine}?
      slots: {medicine: medicine=insulin}
      responses:
        - target: Ha la ricetta precedente?
          meaning: Do you have your previous prescription?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
        - target: Prima devo visitarla.
          meaning: I need to examine you first.
    how-take-treatment:
      answerInput: dose
      target: Come devo prendere la medicina?
      english: How should I take the medicine?
      responses:
        - target: Le scrivo tutto sulla ricetta.
          meaning: I’ll write it all on the prescription.
        - target: Glielo spiego passo per passo.
          meaning: I’ll explain it step by step.
    ask-contact-family:
      intent: ask_contact_family
      target: Per favore, chiami la mia famiglia.
      english: Please call my family.
      responses:
        - target: Mi dia il numero.
          meaning: Give me the number.
        - target: Li abbiamo già avvisati.
          meaning: We’ve already told them.
    ask-insurance-papers:
      intent: ask_insurance_papers
      target: Mi servono il referto e la ricevuta per l’assicurazione.
      english: I need a report and a receipt for my insurance.
      responses:
        - target: Glieli stampo subito.
          meaning: I’ll print them now.
        - target: Li ritiri in segreteria.
          meaning: Collect them at reception.
  In hospital:
    ask-accompany-patient:
      intent: ask_accompany_patient
      target: Posso accompagnare il paziente?
      english: Can I come with the patient?
      responses:
        - target: Sì, ma solo una persona.
          meaning: Yes, but only one person.
        - target: No, mi dispiace, non è possibile.
          meaning: No, I’m sorry, that isn’t possible.
    ask-find-patient:
      intent: ask_find_patient
      target: Cerco un familiare che è stato portato qui.
      english: I’m looking for a relative who was brought here.
      responses:
        - target: Come si chiama il paziente?
          meaning: What’s the patient’s name?
          answers:
            - target: Glielo scrivo.
              english: I’ll write it down for you.
            - target: Glielo mostro sul telefono.
              english: I’ll show you on my phone.
        - target: Aspetti qui, vado a chiedere.
          meaning: Wait here; I’ll go and ask.
    ask-discharge-time:
      intent: ask_discharge_time
      target: Quando posso uscire dall’ospedale?
      english: When can I leave the hospital?
      responses:
        - target: Domani, se va tutto bene.
          meaning: Tomorrow, if all goes well.
        - target: Dobbiamo aspettare i risultati degli esami.
          meaning: We have to wait for the test results.
  Dentist:
    need-dentist:
      intent: need_dentist
      target: Ho bisogno di un dentista. Ho un forte mal di denti.
      english: I need a dentist. I have bad toothache.
      responses:
        - target: Può venire subito?
          meaning: Can you come now?
          answers:
            - target: Sì, arrivo.
              english: Yes, I’m on my way.
            - target: Posso venire {time}.
              english: I can come {time}.
              slots: {time: at_time=15:00}
        - target: Le do il numero di un dentista.
          meaning: I’ll give you a dentist’s number.
    report-broken-tooth:
      intent: report_broken_tooth
      target: Mi si è rotto un dente.
      english: I’ve broken a tooth.
      responses:
        - target: Apra bene la bocca.
          meaning: Open wide.
        - target: Posso fare una riparazione provvisoria.
          meaning: I can do a temporary repair.
    report-lost-filling:
      intent: report_lost_filling
      target: Mi è saltata un’otturazione.
      english: A filling has come out.
      responses:
        - target: Gliela rifaccio.
          meaning: I’ll redo it.
        - target: Vuole l’anestesia?
          meaning: Would you like an anaesthetic?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
  Pets:
    need-vet:
      intent: need_vet
      target: Il mio animale sta male. Dove trovo un veterinario?
      english: My pet is ill. Where can I find a vet?
      responses:
        - target: Ce n’è uno qui vicino, le scrivo l’indirizzo.
          meaning: There’s one nearby; I’ll write down the address.
        - target: A quest’ora deve chiamare una clinica di turno.
          meaning: At this hour you’ll have to call an emergency vet.
