note: >-
  Look for the green cross, greet the pharmacist and describe the problem; even painkillers are kept behind the counter.
  Bring the box or the name of the active ingredient, since brands differ. The rota on the door shows which pharmacy is
  open at night.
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
      target: Qual è la farmacia di turno?
      english: Which pharmacy is on duty?
      responses:
        - target: Quella della stazione.
          meaning: The one at the station.
        - target: L’elenco è sulla porta.
          meaning: The list is on the door.
    may-speak-private:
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
  Symptoms:
    something-headache:
      target: Ha qualcosa per il mal di testa?
      english: Do you have something for a headache?
      responses:
        - target: Paracetamolo o ibuprofene?
          meaning: Paracetamol or ibuprofen?
        - target: Ha già preso qualcosa?
          meaning: Have you taken anything yet?
    sore-throat:
      target: Ho mal di gola.
      english: I have a sore throat.
      responses:
        - target: Pastiglie o spray?
          meaning: Lozenges or spray?
        - target: Ha anche la febbre?
          meaning: Do you have a temperature too?
    i-have-a-cough:
      target: Ho la tosse.
      english: I have a cough.
      responses:
        - target: Secca o grassa?
          meaning: Dry or chesty?
        - target: Da quanti giorni?
          meaning: For how many days?
    cold-blocked-nose:
      target: Ho il raffreddore e il naso chiuso.
      english: I have a cold and a blocked nose.
      responses:
        - target: Provi questo spray.
          meaning: Try this spray.
        - target: Soffre di pressione alta?
          meaning: Do you have high blood pressure?
    son-temperature:
      target: Mio figlio ha la febbre.
      english: My son has a temperature.
      responses:
        - target: Quanto pesa?
          meaning: How much does he weigh?
        - target: Lo faccia vedere da un medico.
          meaning: Have a doctor see him.
    had-diarrhoea-since-yesterday:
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
    need-something-constipation:
      target: Mi serve qualcosa per la stitichezza.
      english: I need something for constipation.
      responses:
        - target: Bustine o supposte?
          meaning: Sachets or suppositories?
        - target: Ha dolore alla pancia?
          meaning: Do you have tummy pain?
    get-seasick:
      target: Soffro il mal di mare.
      english: I get seasick.
      responses:
        - target: Lo prenda prima di partire.
          meaning: Take this before you set off.
        - target: Deve guidare dopo?
          meaning: Will you be driving afterwards?
    got-sunburnt:
      target: Ho una scottatura solare.
      english: I’ve got sunburnt.
      responses:
        - target: Metta questo gel.
          meaning: Apply this gel.
        - target: Ci sono vesciche?
          meaning: Are there blisters?
    bite-swollen-up:
      target: Questa puntura si è gonfiata.
      english: This bite has swollen up.
      responses:
        - target: Le do una pomata.
          meaning: I’ll give you an ointment.
        - target: Sembra infetta, serve un medico.
          meaning: It looks infected. You need a doctor.
    hay-fever:
      target: Ho l’allergia al polline.
      english: I have hay fever.
      responses:
        - target: Le do un antistaminico.
          meaning: I’ll give you an antihistamine.
        - target: Vuole anche il collirio?
          meaning: Do you want eye drops too?
    twisted-ankle:
      target: Ho preso una storta alla caviglia.
      english: I’ve twisted my ankle.
      responses:
        - target: Ghiaccio e una fascia elastica.
          meaning: Ice and an elastic bandage.
        - target: Riesce a camminare?
          meaning: Can you walk?
    burns-when-pee:
      target: Mi brucia quando faccio pipì.
      english: It burns when I pee.
      responses:
        - target: Per l’antibiotico serve il medico.
          meaning: You need a doctor for antibiotics.
        - target: Ha febbre o mal di schiena?
          meaning: Any fever or back pain?
    i-have-toothache:
      target: Mi fa male un dente.
      english: I have toothache.
      responses:
        - target: Le do un antidolorifico.
          meaning: I’ll give you a painkiller.
        - target: C’è un dentista qui vicino.
          meaning: There’s a dentist nearby.
    how-long-had-symptoms:
      speakerRole: staff
      target: Da quanto tempo ha questi sintomi?
      english: How long have you had these symptoms?
      responses:
        - target: Da stamattina.
          meaning: Since this morning.
        - target: Da tre giorni.
          meaning: For three days.
  Medicines:
    allergic-medicines:
      speakerRole: staff
      target: Ha allergie a qualche farmaco?
      english: Are you allergic to any medicines?
      responses:
        - target: Sì, alla penicillina.
          meaning: Yes, penicillin.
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
    need-prescription:
      target: Ci vuole la ricetta?
      english: Do I need a prescription?
      responses:
        - target: No, è da banco.
          meaning: No, it’s over the counter.
        - target: Sì, senza non posso darglielo.
          meaning: Yes, I can’t supply it without one.
    accept-foreign-prescription:
      target: Accettate una ricetta estera?
      english: Do you accept a foreign prescription?
      responses:
        - target: Me la faccia vedere.
          meaning: Let me see it.
        - target: Serve quella di un medico italiano.
          meaning: You need one from an Italian doctor.
    something-same-active-ingredient:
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
    how-many-times-day:
      target: Quante volte al giorno?
      english: How many times a day?
      responses:
        - target: Glielo scrivo sulla scatola.
          meaning: I’ll write it on the box.
        - target: Segua la dose della ricetta.
          meaning: Follow the dose on the prescription.
    should-taken-food:
      target: Va preso a stomaco pieno?
      english: Should it be taken with food?
      responses:
        - target: Sì, dopo i pasti.
          meaning: Yes, after meals.
        - target: No, a digiuno.
          meaning: No, on an empty stomach.
    cause-drowsiness:
      target: Dà sonnolenza?
      english: Does it cause drowsiness?
      responses:
        - target: Sì, non guidi.
          meaning: Yes, don’t drive.
        - target: Di solito no.
          meaning: Not usually.
    taken-pregnancy:
      target: Si può prendere in gravidanza?
      english: Can it be taken in pregnancy?
      responses:
        - target: Di quanti mesi è?
          meaning: How many months along are you?
        - target: No, senta prima il medico.
          meaning: No, ask a doctor first.
    need-refrigerating:
      target: Va tenuto in frigo?
      english: Does it need refrigerating?
      responses:
        - target: Sì, sempre.
          meaning: Yes, always.
        - target: No, basta evitare il caldo.
          meaning: No, just keep it out of the heat.
    run-out-daily-medicine:
      target: Ho finito le medicine che prendo ogni giorno.
      english: I’ve run out of my daily medicine.
      responses:
        - target: Ha con sé la scatola?
          meaning: Do you have the box with you?
        - target: Chiami la guardia medica.
          meaning: Call the out-of-hours doctor.
    need-morning-after-pill:
      target: Mi serve la pillola del giorno dopo.
      english: I need the morning-after pill.
      responses:
        - target: Quante ore sono passate?
          meaning: How many hours has it been?
        - target: Eccola, non serve la ricetta.
          meaning: Here it is. No prescription needed.
  Other things:
    blister-plasters:
      target: Avete cerotti per le vesciche?
      english: Do you have blister plasters?
      responses:
        - target: Per il tallone o le dita?
          meaning: For the heel or the toes?
        - target: Sullo scaffale dietro di lei.
          meaning: On the shelf behind you.
    factor-fifty-sun-cream:
      target: Una crema solare protezione cinquanta.
      english: A factor fifty sun cream.
      responses:
        - target: Viso o corpo?
          meaning: Face or body?
        - target: Questa resiste all’acqua.
          meaning: This one is water-resistant.
    looking-tampons:
      target: Cerco assorbenti interni.
      english: I’m looking for tampons.
      responses:
        - target: In basso a destra.
          meaning: Bottom right.
        - target: Abbiamo solo quelli esterni.
          meaning: We only have pads.
    box-condoms:
      target: Una scatola di preservativi.
      english: A box of condoms.
      responses:
        - target: Da sei o da dodici?
          meaning: Six or twelve?
        - target: Sono accanto alla cassa.
          meaning: They’re next to the till.
    contact-lens-solution:
      target: Avete il liquido per le lenti a contatto?
      english: Do you have contact lens solution?
      responses:
        - target: Morbide o rigide?
          meaning: Soft or hard lenses?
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
        - target: Basta questo scontrino.
          meaning: This till receipt will do.
