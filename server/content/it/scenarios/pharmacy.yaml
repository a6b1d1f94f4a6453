note: >-
  Look for the green cross, greet the pharmacist and describe the problem; even painkillers are kept behind the counter. Bring the box or
  the name of the active ingredient, since brands differ. The rota on the door shows which pharmacy is open at night.
sections:
  At the counter:
    what-can-i-do-for-you:
      speakerRole: staff
      target: Mi dica, di cosa ha bisogno?
      english: What can I do for you?
      responses:
        - target: Vorrei un consiglio.
          meaning: I’d like some advice.
        - target: Cerco questa medicina.
          meaning: I’m looking for this medicine.
    which-pharmacy-duty:
      intent: ask_duty_pharmacy
      target: Qual è la farmacia di turno?
      english: Which pharmacy is on duty?
      responses:
        - target: Quella della stazione.
          meaning: The one at the station.
        - target: L’elenco è sulla porta.
          meaning: The list is on the door.
    may-speak-private:
      intent: ask_private_word
      target: Posso parlarle in privato?
      english: May I speak to you in private?
      responses:
        - target: Venga di qua.
          meaning: Come this way.
        - target: Finisco con il signore e arrivo.
          meaning: I’ll finish with this gentleman first.
    is-it-for-you:
      speakerRole: staff
      target: È per lei?
      english: Is it for you?
      responses:
        - target: Sì, per me.
          meaning: Yes, for me.
        - target: No, per un bambino.
          meaning: No, for a child.
    ask-medicine-by-name:
      intent: ask_medicine_by_name
      target: Avete {medicine}?
      english: Do you have {medicine}?
      slots: {medicine: medicine}
      responses:
        - target: Sì, ecco a lei.
          meaning: Yes, here you are.
        - target: Sì, ma ci vuole la ricetta.
          meaning: Yes, but you need a prescription.
        - target: No, ma posso fare un ordine.
          meaning: No, but I can place an order.
    ask-painkiller:
      intent: ask_painkiller
      target: Mi serve un antidolorifico.
      english: I need a painkiller.
      responses:
        - target: Per quale dolore?
          meaning: For what kind of pain?
          answers:
            - target: Mi fa male {part}.
              english: '{part} hurts.'
              slots: {part: body_part}
            - target: Per i dolori mestruali.
              english: For period pain.
        - target: Ha allergie a qualche farmaco?
          meaning: Are you allergic to any medicines?
          answers:
            - target: Sì, {medicine}.
              english: Yes, {medicine}.
              slots: {medicine: to_medicine=aspirin}
            - target: Non che io sappia.
              english: Not that I know of.
  Symptoms:
    something-headache:
      intent: ask_remedy_for_symptom
      target: Ha qualcosa per {symptom}?
      english: Do you have something for {symptom}?
      slots: {symptom: ailment}
      responses:
        - target: Provi questo. Se non passa, vada dal medico.
          meaning: Try this. If it doesn’t clear up, see a doctor.
        - target: Ha già preso qualcosa?
          meaning: Have you taken anything yet?
          answers:
            - target: Sì, ho preso {medicine}.
              english: Yes, I’ve taken {medicine}.
              slots: {medicine: taken_medicine=paracetamol}
            - target: No, niente.
              english: No, nothing.
    sore-throat:
      intent: report_sore_throat
      target: Ho mal di gola.
      english: I have a sore throat.
      responses:
        - target: Pastiglie o spray?
          meaning: Lozenges or spray?
          answers:
            - target: Pastiglie, grazie.
              english: Lozenges, please.
            - target: Spray, grazie.
              english: Spray, please.
        - target: Ha anche la febbre?
          meaning: Do you have a temperature too?
          answers:
            - target: Sì.
              english: Yes.
            - target: No.
              english: No.
            - target: Non lo so.
              english: I don’t know.
    i-have-a-cough:
      target: Ho la tosse.
      english: I have a cough.
      responses:
        - target: Secca o grassa?
          meaning: Dry or chesty?
          answers:
            - target: Secca.
              english: Dry.
            - target: Grassa.
              english: Chesty.
        - target: Da quanto tempo?
          meaning: For how long?
          answers:
            - target: Da {duration}.
              english: For {duration}.
              slots: {duration: elapsed_time}
            - target: Da stamattina.
              english: Since this morning.
    cold-blocked-nose:
      target: Ho il raffreddore e il naso chiuso.
      english: I have a cold and a blocked nose.
      responses:
        - target: Provi questo spray.
          meaning: Try this spray.
        - target: Soffre di pressione alta?
          meaning: Do you have high blood pressure?
          answers:
            - target: Sì.
              english: Yes.
            - target: No.
              english: No.
            - target: Non lo so.
              english: I don’t know.
    hay-fever:
      target: Ho l’allergia al polline.
      english: I have hay fever.
      responses:
        - target: Le do un antistaminico.
          meaning: I’ll give you an antihistamine.
        - target: Vuole anche il collirio?
          meaning: Do you want eye drops too?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: No, grazie.
              english: No, thank you.
    burns-when-pee:
      intent: report_urine_burning
      target: Mi brucia quando faccio pipì.
      english: It burns when I pee.
      responses:
        - target: Per l’antibiotico serve il medico.
          meaning: You need a doctor for antibiotics.
        - target: Ha febbre o mal di schiena?
          meaning: Any fever or back pain?
          answers:
            - target: Ho la febbre.
              english: I have a fever.
            - target: Ho mal di schiena.
              english: I have back pain.
            - target: No, nessuno dei due.
              english: No, neither.
    how-long-had-symptoms:
      speakerRole: staff
      target: Da quanto tempo ha questi sintomi?
      english: How long have you had these symptoms?
      responses:
        - target: Da stamattina.
          meaning: Since this morning.
        - target: Da {duration}.
          meaning: For {duration}.
          slots: {duration: elapsed_time=three_days}
    report-cold:
      intent: report_cold
      target: Ho il raffreddore e la tosse.
      english: I have a cold and a cough.
      responses:
        - target: Le do uno sciroppo.
          meaning: I’ll give you a syrup.
        - target: Se ha la febbre alta, vada dal medico.
          meaning: If you have a high fever, see a doctor.
    i-have-toothache:
      target: Mi fa male un dente.
      english: I have toothache.
      responses:
        - target: Le do un antidolorifico.
          meaning: I’ll give you a painkiller.
        - target: C’è un dentista qui vicino.
          meaning: There’s a dentist nearby.
    report-mild-allergic-reaction:
      intent: report_mild_allergic_reaction
      target: Credo di avere una reazione allergica.
      english: I think I’m having an allergic reaction.
      responses:
        - target: Fa fatica a respirare o ha la gola gonfia?
          meaning: Are you having trouble breathing, or is your throat swollen?
          answers:
            - target: Sì, chiami un’ambulanza!
              english: Yes, call an ambulance!
            - target: No, è solo sulla pelle.
              english: No, it’s only on my skin.
        - target: Deve farsi vedere subito da un medico.
          meaning: You need to see a doctor straight away.
  Stomach:
    had-diarrhoea-since-yesterday:
      intent: report_diarrhoea
      target: Ho la diarrea da ieri.
      english: I’ve had diarrhoea since yesterday.
      responses:
        - target: Beva molto e prenda questi sali.
          meaning: Drink plenty and take these salts.
        - target: Se c’è sangue, vada dal medico.
          meaning: If there’s blood, see a doctor.
    i-have-heartburn:
      target: Ho bruciore di stomaco.
      english: I have heartburn.
      responses:
        - target: Le do un antiacido.
          meaning: I’ll give you an antacid.
        - target: Ha anche dolore al petto?
          meaning: Do you have chest pain too?
          answers:
            - target: Sì, anche al petto.
              english: Yes, in my chest too.
            - target: No, solo allo stomaco.
              english: No, only in my stomach.
    need-something-constipation:
      target: Mi serve qualcosa per la stitichezza.
      english: I need something for constipation.
      responses:
        - target: Bustine o supposte?
          meaning: Sachets or suppositories?
          answers:
            - target: Bustine, grazie.
              english: Sachets, please.
            - target: Supposte, grazie.
              english: Suppositories, please.
        - target: Ha dolore alla pancia?
          meaning: Do you have tummy pain?
          answers:
            - target: Sì.
              english: Yes.
            - target: No.
              english: No.
    get-seasick:
      target: Soffro il mal di mare.
      english: I get seasick.
      responses:
        - target: Lo prenda prima di partire.
          meaning: Take this before you set off.
        - target: Deve guidare dopo?
          meaning: Will you be driving afterwards?
          answers:
            - target: Sì, devo guidare.
              english: Yes, I have to drive.
            - target: No.
              english: No.
  Skin and injuries:
    got-sunburnt:
      intent: report_sunburn
      target: Ho una scottatura solare.
      english: I’ve got sunburnt.
      responses:
        - target: Metta questo gel.
          meaning: Apply this gel.
        - target: Ci sono vesciche?
          meaning: Are there blisters?
          answers:
            - target: Sì, qualcuna.
              english: Yes, a few.
            - target: No, è solo rossa.
              english: No, it’s just red.
    bite-swollen-up:
      intent: report_swollen_bite
      target: Questa puntura si è gonfiata.
      english: This bite has swollen up.
      responses:
        - target: Le do una pomata.
          meaning: I’ll give you an ointment.
        - target: Sembra infetta, serve un medico.
          meaning: It looks infected. You need a doctor.
    twisted-ankle:
      target: Ho preso una storta alla caviglia.
      english: I’ve twisted my ankle.
      responses:
        - target: Ghiaccio e una fascia elastica.
          meaning: Ice and an elastic bandage.
        - target: Riesce a camminare?
          meaning: Can you walk?
          answers:
            - target: Sì, ma fa male.
              english: Yes, but it hurts.
            - target: No, non riesco.
              english: No, I can’t.
    blister-plasters:
      intent: ask_blister_plasters
      target: Avete cerotti per le vesciche?
      english: Do you have blister plasters?
      responses:
        - target: Per il tallone o le dita?
          meaning: For the heel or the toes?
          answers:
            - target: Per il tallone.
              english: For the heel.
            - target: Per le dita.
              english: For the toes.
        - target: Sullo scaffale dietro di lei.
          meaning: On the shelf behind you.
  Children:
    son-temperature:
      intent: report_child_fever
      target: Mio figlio ha la febbre.
      english: My son has a temperature.
      responses:
        - target: Quanto pesa?
          meaning: How much does he weigh?
          answers:
            - target: Pesa {weight}.
              english: '{weight}.'
              slots: {weight: child_weight}
            - target: Non lo so.
              english: I don’t know.
        - target: Lo faccia vedere da un medico.
          meaning: Have a doctor see him.
    daughter-temperature:
      intent: report_daughter_fever
      target: Mia figlia ha la febbre.
      english: My daughter has a temperature.
      responses:
        - target: Quanti anni ha?
          meaning: How old is she?
          answers:
            - target: Ha {age}.
              english: She’s {age}.
              slots: {age: child_age}
            - target: Meno di un anno.
              english: Under one.
        - target: La faccia vedere da un medico.
          meaning: Have a doctor see her.
    ask-child-suitable:
      intent: ask_child_suitable
      target: Va bene per un bambino di {age}?
      english: Is this suitable for a child aged {age}?
      slots: {age: young_child_age}
      responses:
        - target: No, le do quello pediatrico.
          meaning: No, I’ll give you the children’s one.
        - target: La dose dipende dal peso. Quanto pesa?
          meaning: The dose depends on weight. How much does your child weigh?
          answers:
            - target: Pesa {weight}.
              english: '{weight}.'
              slots: {weight: child_weight}
            - target: Non lo so.
              english: I don’t know.
  Medicines:
    allergic-medicines:
      speakerRole: staff
      target: Ha allergie a qualche farmaco?
      english: Are you allergic to any medicines?
      responses:
        - target: Sì, {medicine}.
          meaning: Yes, {medicine}.
          slots: {medicine: to_medicine}
        - target: Non che io sappia.
          meaning: Not that I know of.
    taking-other-medicines:
      speakerRole: staff
      target: Prende altri farmaci?
      english: Are you taking other medicines?
      responses:
        - target: Sì, ecco la lista.
          meaning: Yes, here’s the list.
        - target: No, nessuno.
          meaning: No, none.
        - target: Sì, prendo {medicine}.
          meaning: Yes, I take {medicine}.
          slots: {medicine: regular_medicine}
    need-prescription:
      intent: ask_prescription_needed
      target: Ci vuole la ricetta?
      english: Do I need a prescription?
      responses:
        - target: No, è da banco.
          meaning: No, it’s over the counter.
        - target: Sì, senza non posso darglielo.
          meaning: Yes, I can’t supply it without one.
    accept-foreign-prescription:
      intent: present_prescription
      target: Accettate una ricetta estera?
      english: Do you accept a foreign prescription?
      responses:
        - target: Me la faccia vedere.
          meaning: Let me see it.
        - countryCodes: [IT]
          target: Serve quella di un medico italiano.
          meaning: You need one from an Italian doctor.
        - countryCodes: [CH]
          target: Serve quella di un medico svizzero.
          meaning: You need one from a Swiss doctor.
    something-same-active-ingredient:
      intent: ask_equivalent_medicine
      target: Avete qualcosa con lo stesso principio attivo?
      english: Do you have something with the same active ingredient?
      responses:
        - target: Sì, qui ha un altro nome.
          meaning: Yes, it has another name here.
        - target: Lo ordino per domani.
          meaning: I’ll order it for tomorrow.
    would-you-like-the-generic:
      speakerRole: staff
      target: Vuole il generico?
      english: Would you like the generic?
      responses:
        - target: Sì, se costa meno.
          meaning: Yes, if it’s cheaper.
        - target: Preferisco quello di marca.
          meaning: I prefer the branded one.
    run-out-daily-medicine:
      target: Ho finito le medicine che prendo ogni giorno.
      english: I’ve run out of my daily medicine.
      responses:
        - target: Ha con sé la scatola?
          meaning: Do you have the box with you?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ce l’ho.
              english: No, I don’t have it.
        - countryCodes: [IT]
          target: Chiami la guardia medica.
          meaning: Call the out-of-hours doctor.
        - countryCodes: [CH]
          target: Chiami il medico di picchetto.
          meaning: Call the duty doctor.
    need-morning-after-pill:
      intent: ask_morning_after_pill
      target: Mi serve la pillola del giorno dopo.
      english: I need the morning-after pill.
      responses:
        - target: Quante ore sono passate?
          meaning: How many hours has it been?
          answers:
            - target: Circa {hours}.
              english: About {hours}.
              slots: {hours: hour_count}
            - target: Più di tre giorni.
              english: More than three days.
        - countryCodes: [IT]
          target: Eccola, non serve la ricetta.
          meaning: Here it is. No prescription needed.
        - countryCodes: [CH]
          target: Prima devo farle qualche domanda in privato.
          meaning: I need to ask you a few questions in private first.
    report-medicine-run-out:
      intent: report_medicine_run_out
      target: Ho finito {medicine}.
      english: I’ve run out of {medicine}.
      slots: {medicine: regular_medicine=insulin}
      responses:
        - target: Ha la ricetta o la confezione?
          meaning: Do you have the prescription or the packet?
          answers:
            - target: Sì, ecco.
              english: Yes, here you are.
            - target: No, non ho niente con me.
              english: No, I have nothing with me.
        - target: Serve la ricetta, le indico un medico.
          meaning: You need a prescription. I’ll direct you to a doctor.
    state-diabetes:
      intent: state_diabetes
      target: Ho il diabete.
      english: I have diabetes.
      responses:
        - target: Usa l’insulina?
          meaning: Do you take insulin?
          answers:
            - target: Sì, uso l’insulina.
              english: Yes, I take insulin.
            - target: No, prendo delle compresse.
              english: No, I take tablets.
            - target: No, non la uso.
              english: No, I don’t.
        - target: Controllo se questo farmaco va bene per lei.
          meaning: I’ll check whether this medicine is suitable for you.
  Taking it:
    ask-dose:
      intent: ask_dose
      target: Quanto ne devo prendere, e ogni quanto?
      english: How much do I take, and how often?
      responses:
        - target: Le scrivo la dose sulla scatola.
          meaning: I’ll write the dose on the box.
        - target: Dipende dal peso. Quanto pesa?
          meaning: It depends on weight. How much do you weigh?
          answers:
            - target: Peso {weight}.
              english: I weigh {weight}.
              slots: {weight: body_weight=70}
            - target: È per un bambino di {weight}.
              english: It’s for a child weighing {weight}.
              slots: {weight: child_weight}
    how-many-times-day:
      answerInput: dose
      target: Quante volte al giorno?
      english: How many times a day?
      responses:
        - target: Glielo scrivo sulla scatola.
          meaning: I’ll write it on the box.
        - target: Segua la dose della ricetta.
          meaning: Follow the dose on the prescription.
    should-taken-food:
      intent: ask_take_with_food
      target: Va preso a stomaco pieno?
      english: Should it be taken with food?
      responses:
        - target: Sì, dopo i pasti.
          meaning: Yes, after meals.
        - target: No, a digiuno.
          meaning: No, on an empty stomach.
    cause-drowsiness:
      intent: ask_drowsiness
      target: Dà sonnolenza?
      english: Does it cause drowsiness?
      responses:
        - target: Sì, non guidi.
          meaning: Yes, don’t drive.
        - target: Di solito no.
          meaning: Not usually.
    need-refrigerating:
      target: Va tenuto in frigo?
      english: Does it need refrigerating?
      responses:
        - target: Sì, sempre.
          meaning: Yes, always.
        - target: No, basta evitare il caldo.
          meaning: No, just keep it out of the heat.
    taken-pregnancy:
      intent: ask_safe_in_pregnancy
      target: Si può prendere in gravidanza?
      english: Can it be taken in pregnancy?
      responses:
        - target: Di quanti mesi è?
          meaning: How many months along are you?
          answers:
            - target: Di {months}.
              english: '{months}.'
              slots: {months: month_count}
            - target: Di {weeks}.
              english: '{weeks}.'
              slots: {weeks: week_count}
        - target: No, senta prima il medico.
          meaning: No, ask a doctor first.
    ask-safe-breastfeeding:
      intent: ask_safe_breastfeeding
      target: Posso prenderlo se allatto?
      english: Can I take this while breastfeeding?
      responses:
        - target: Sì, è compatibile con l’allattamento.
          meaning: Yes, it’s compatible with breastfeeding.
        - target: No, senta prima il medico.
          meaning: No, ask a doctor first.
    ask-drug-interaction:
      intent: ask_drug_interaction
      target: Prendo {medicine}. Posso prendere anche questo?
      english: I take {medicine}. Can I take this as well?
      slots: {medicine: regular_medicine=warfarin}
      responses:
        - target: No, non vanno presi insieme.
          meaning: No, they mustn’t be taken together.
        - target: Sì, non ci sono interazioni.
          meaning: Yes, there are no interactions.
        - target: Deve chiedere al medico.
          meaning: You need to ask a doctor.
  Other things:
    factor-fifty-sun-cream:
      target: Una crema solare protezione cinquanta.
      english: A factor fifty sun cream.
      responses:
        - target: Viso o corpo?
          meaning: Face or body?
          answers:
            - target: Per il viso.
              english: For the face.
            - target: Per il corpo.
              english: For the body.
        - target: Questa resiste all’acqua.
          meaning: This one is water-resistant.
    looking-tampons:
      intent: ask_toiletry
      target: Cerco {item}.
      english: I’m looking for {item}.
      slots: {item: toiletry}
      responses:
        - target: In basso a destra.
          meaning: Bottom right.
        - target: Al momento non ne abbiamo.
          meaning: We don’t have any at the moment.
    box-condoms:
      target: Una scatola di preservativi.
      english: A box of condoms.
      responses:
        - target: Da sei o da dodici?
          meaning: Six or twelve?
          answers:
            - target: Da sei.
              english: Six.
            - target: Da dodici.
              english: Twelve.
        - target: Sono accanto alla cassa.
          meaning: They’re next to the till.
    contact-lens-solution:
      target: Avete il liquido per le lenti a contatto?
      english: Do you have contact lens solution?
      responses:
        - target: Morbide o rigide?
          meaning: Soft or hard lenses?
          answers:
            - target: Morbide.
              english: Soft.
            - target: Rigide.
              english: Hard.
        - target: Solo il formato grande.
          meaning: Only the large size.
    take-blood-pressure:
      target: Mi può misurare la pressione?
      english: Could you take my blood pressure?
      responses:
        - target: Sì, si sieda qui.
          meaning: Yes, sit here.
        - target: Si riposi prima cinque minuti.
          meaning: Rest for five minutes first.
    italian-health-card:
      speakerRole: staff
      countryCodes: [IT]
      target: Ha la tessera sanitaria?
      english: Do you have an Italian health card?
      responses:
        - target: No, vivo all’estero.
          meaning: No, I live abroad.
        - target: Ho quella europea.
          meaning: I have the European one.
    receipt-insurance:
      target: Mi fa una ricevuta per l’assicurazione?
      english: Can I have a receipt for my insurance?
      responses:
        - target: A che nome la faccio?
          meaning: In whose name?
          answers:
            - target: A nome {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Glielo scrivo.
              english: I’ll write it down for you.
        - target: Basta questo scontrino.
          meaning: This till receipt will do.
