note: >-
  Tell your host when you will arrive; they must register every guest’s ID and may collect a tourist tax. The “primo piano” is one floor
  above the ground. Ask how the rubbish is sorted, since the rules are local and strict.
countryNotes:
  - countryCodes: [IT]
    text: >-
      Running the oven and the washing machine together often trips the electricity, so ask where the main switch is.
  - countryCodes: [CH]
    text: >-
      Household rubbish must go in official taxed bags, and blocks of flats keep quiet hours from ten at night.
sections:
  Arriving:
    when-arriving:
      speakerRole: staff
      target: A che ora pensate di arrivare?
      english: What time do you expect to arrive?
      responses:
        - target: '{time}.'
          meaning: '{time}.'
          slots: {time: around_time}
        - target: Le scrivo quando partiamo.
          meaning: I’ll message you when we set off.
    state-arrival-time:
      intent: state_arrival_time
      target: Arriviamo {time}.
      english: We’ll arrive {time}.
      slots: {time: around_time}
      responses:
        - target: Perfetto, vi aspetto lì.
          meaning: Perfect, I’ll wait for you there.
        - target: Non ci sarò, vi lascio le chiavi nella cassetta.
          meaning: I won’t be there. I’ll leave the keys in the box.
    ask-collect-keys:
      intent: ask_collect_keys
      target: Dove ritiro le chiavi?
      english: Where do I collect the keys?
      responses:
        - target: Gliele porto io.
          meaning: I’ll bring them to you.
        - target: Al bar sotto casa.
          meaning: At the café downstairs.
    ask-door-code:
      intent: ask_door_code
      target: Qual è il codice della porta?
      english: What’s the door code?
      responses:
        - target: Glielo mando per messaggio.
          meaning: I’ll text it to you.
        - target: Non c’è codice, suoni al citofono.
          meaning: There’s no code. Ring the entryphone.
    ask-rental-steps:
      intent: ask_rental_steps
      target: Ci sono scale per arrivare all’appartamento?
      english: Are there any steps up to the flat?
      responses:
        - target: Sì, due piani senza ascensore.
          meaning: Yes, two floors with no lift.
        - target: No, è al piano terra.
          meaning: No, it’s on the ground floor.
    need-guests-id:
      speakerRole: staff
      target: Devo registrare i documenti di tutti gli ospiti.
      english: I need to register every guest’s ID.
      responses:
        - target: Eccoli.
          meaning: Here they are.
        - target: Anche quelli dei bambini?
          meaning: The children’s too?
    ask-deposit-return:
      intent: ask_deposit_return
      target: Quando mi restituite la cauzione?
      english: When do I get the deposit back?
      responses:
        - target: Alla fine, dopo il controllo.
          meaning: At the end, after the inspection.
        - target: Entro una settimana, sulla carta.
          meaning: Within a week, on your card.
  In the flat:
    ask-appliance-use:
      intent: ask_appliance_use
      target: Come funziona {appliance}?
      english: How does {appliance} work?
      slots: {appliance: appliance}
      responses:
        - target: Le faccio vedere.
          meaning: I’ll show you.
        - target: Le istruzioni sono nel cassetto.
          meaning: The instructions are in the drawer.
    ask-rubbish-disposal:
      intent: ask_rubbish_disposal
      target: Dove si butta la spazzatura?
      english: Where does the rubbish go?
      responses:
        - target: Nei bidoni in cortile, differenziata.
          meaning: In the bins in the courtyard, sorted.
        - countryCodes: [IT]
          target: La ritirano porta a porta, guardi il calendario.
          meaning: It’s collected door to door. Look at the calendar.
        - countryCodes: [CH]
          target: Nel cassonetto, solo con i sacchi ufficiali.
          meaning: In the street bin, in official bags only.
    ask-launderette:
      intent: ask_launderette
      target: Dove posso lavare i vestiti?
      english: Where can I wash my clothes?
      responses:
        - target: La lavatrice è in bagno.
          meaning: The washing machine is in the bathroom.
        - target: C’è una lavanderia a gettoni all’angolo.
          meaning: There’s a launderette on the corner.
    quiet-after-ten:
      speakerRole: staff
      target: Dopo le dieci di sera, niente rumore, per favore.
      english: No noise after ten at night, please.
      responses:
        - target: Certo, faremo attenzione.
          meaning: Of course, we’ll be careful.
        - target: Ci scusi per ieri sera.
          meaning: We’re sorry about last night.
    ask-leave-keys:
      intent: ask_leave_keys
      target: Dove lascio le chiavi?
      english: Where do I leave the keys?
      responses:
        - target: Sul tavolo, poi tiri la porta.
          meaning: On the table, then pull the door shut.
        - target: Passo io a prenderle.
          meaning: I’ll come and get them.
  Problems:
    report-power-cut:
      intent: report_power_cut
      target: Non c’è corrente.
      english: There’s no electricity.
      responses:
        - target: Tiri su l’interruttore generale.
          meaning: Push the main switch back up.
        - target: Manca in tutta la via.
          meaning: It’s off in the whole street.
    report-water-leak:
      intent: report_water_leak
      target: C’è una perdita d’acqua.
      english: There’s a water leak.
      responses:
        - target: Dove?
          meaning: Where?
          answers:
            - target: In bagno.
              english: In the bathroom.
            - target: In cucina.
              english: In the kitchen.
            - target: Dal soffitto.
              english: From the ceiling.
        - target: Chiuda l’acqua, chiamo l’idraulico.
          meaning: Turn off the water. I’ll call the plumber.
    report-blocked-toilet:
      intent: report_blocked_toilet
      target: Il gabinetto è otturato.
      english: The toilet is blocked.
      responses:
        - target: Non lo usi, mando qualcuno.
          meaning: Don’t use it. I’ll send someone.
        - target: C’è uno sturalavandini nel ripostiglio.
          meaning: There’s a plunger in the cupboard.
    report-gas-smell:
      intent: report_gas_smell
      target: Sento odore di gas.
      english: I can smell gas.
      responses:
        - target: Apra le finestre, non tocchi gli interruttori ed esca.
          meaning: Open the windows, don’t touch any switches, and get out.
        - target: Esca subito, chiamo i pompieri.
          meaning: Get out now. I’m calling the fire brigade.
    report-locked-out:
      intent: report_locked_out
      target: Sono rimasto chiuso fuori.
      feminineForm: Sono rimasta chiusa fuori.
      english: I’ve locked myself out.
      responses:
        - target: Arrivo con le chiavi di riserva.
          meaning: I’m coming with the spare keys.
        - target: La vicina ne ha una copia.
          meaning: The neighbour has a copy.
  Hostels and campsites:
    ask-dorm-bed:
      intent: ask_dorm_bed
      target: Avete un letto in camerata?
      english: Do you have a bed in a dorm?
      responses:
        - target: Per quante notti?
          meaning: For how many nights?
          answers:
            - target: Per {nights}.
              english: For {nights}.
              slots: {nights: night_count}
            - target: Non lo so ancora.
              english: I don’t know yet.
        - target: Sono rimaste solo camere private.
          meaning: Only private rooms are left.
    ask-female-dorm:
      intent: ask_female_dorm
      target: C’è una camerata solo per donne?
      english: Is there a women-only dorm?
      responses:
        - target: Sì, da sei letti.
          meaning: Yes, with six beds.
        - target: No, sono tutte miste.
          meaning: No, they’re all mixed.
    ask-use-kitchen:
      intent: ask_use_kitchen
      target: Posso usare la cucina?
      english: Can I use the kitchen?
      responses:
        - target: Sì, fino alle dieci.
          meaning: Yes, until ten.
        - target: Solo il frigo e il microonde.
          meaning: Only the fridge and the microwave.
    ask-camping-pitch:
      intent: ask_camping_pitch
      target: Avete una piazzola per una tenda?
      english: Do you have a pitch for a tent?
      responses:
        - target: Per quante persone e quante notti?
          meaning: For how many people and nights?
          answers:
            - target: '{people}, {nights}.'
              english: '{people}, {nights}.'
              slots: {people: person_count, nights: night_count}
            - target: Solo io, per stanotte.
              english: Just me, for tonight.
        - target: Siamo al completo.
          meaning: We’re full.
    ask-campervan-pitch:
      intent: ask_campervan_pitch
      target: Avete una piazzola per camper con la corrente?
      english: Do you have a campervan pitch with electricity?
      responses:
        - target: Sì, anche con carico e scarico dell’acqua.
          meaning: Yes, with water filling and emptying too.
        - target: Ne è rimasta una senza corrente.
          meaning: There’s one left without electricity.
    ask-showers:
      intent: ask_showers
      target: Dove sono le docce?
      english: Where are the showers?
      responses:
        - target: In fondo, accanto ai bagni.
          meaning: At the far end, next to the toilets.
        - target: Di là, ma serve un gettone.
          meaning: That way, but you need a token.
    ask-barbecue-allowed:
      intent: ask_barbecue_allowed
      target: Possiamo fare una grigliata qui?
      english: Can we have a barbecue here?
      responses:
        - target: Solo nell’area attrezzata.
          meaning: Only in the designated area.
        - target: No, è vietato per il rischio di incendi.
          meaning: No, it’s banned because of the fire risk.
    ask-camper-service:
      intent: ask_camper_service
      target: Dove posso svuotare il gabinetto del camper e fare il pieno d’acqua?
      english: Where can I empty the camper’s toilet and fill up with water?
      responses:
        - target: C’è un punto di scarico vicino all’ingresso.
          meaning: There’s a service point by the entrance.
        - target: Qui no, deve andare in un’area camper.
          meaning: Not here; you need to go to a motorhome stopover.
    ask-overnight-parking:
      intent: ask_overnight_parking
      target: Possiamo passare la notte qui con il camper?
      english: Can we stay here overnight in the camper?
      responses:
        - target: Sì, ma senza mettere fuori tavoli e sedie.
          meaning: Yes, but don’t put out tables or chairs.
        - target: No, qui è vietato.
          meaning: No, it isn’t allowed here.
