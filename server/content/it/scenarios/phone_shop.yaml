note: >-
  You need your passport to buy a SIM card, and it can take a while to activate. Data is counted in “giga”. Check that it works before you
  leave, and ask whether the plan renews by itself.
countryNotes:
  - countryCodes: [IT]
    text: >-
      Switzerland is outside EU roaming, so ask about it before you go near the border.
  - countryCodes: [CH]
    text: >-
      A mobile is often called a “natel”. A Swiss SIM may charge for roaming in Italy, and an EU SIM for roaming here. Swiss sockets take
      slim two-pin plugs but not the thick round ones.
sections:
  SIM cards:
    buy-sim-card:
      intent: buy_sim_card
      target: Vorrei una SIM prepagata.
      english: I’d like a prepaid SIM card.
      responses:
        - target: Solo dati o anche chiamate?
          meaning: Data only, or calls too?
          answers:
            - target: Solo dati.
              english: Data only.
            - target: Anche chiamate.
              english: Calls too.
        - target: Abbiamo un’offerta per turisti.
          meaning: We have an offer for tourists.
    ask-esim:
      intent: ask_esim
      target: Vendete le eSIM?
      english: Do you sell eSIMs?
      responses:
        - target: Sì, se il telefono è compatibile.
          meaning: Yes, if the phone is compatible.
        - target: No, solo schede fisiche.
          meaning: No, only physical cards.
    how-long-staying:
      speakerRole: staff
      target: Per quanto tempo le serve?
      english: How long do you need it for?
      responses:
        - target: Per {duration}.
          meaning: For {duration}.
          slots: {duration: duration}
        - target: Non lo so ancora.
          meaning: I don’t know yet.
    ask-data-plan:
      intent: ask_data_plan
      target: Mi serve internet per {duration}.
      english: I need data for {duration}.
      slots: {duration: duration=two_weeks}
      responses:
        - target: Quanti giga le servono?
          meaning: How many gigabytes do you need?
          answers:
            - target: Pochi, per mappe e messaggi.
              english: Not many, for maps and messages.
            - target: Il più possibile.
              english: As many as possible.
        - target: Abbiamo solo offerte mensili.
          meaning: We only have monthly plans.
    ask-data-allowance:
      intent: ask_data_allowance
      target: Quanti giga sono inclusi?
      english: How much data is included?
      responses:
        - target: Cinquanta giga.
          meaning: Fifty gigabytes.
        - target: Sono illimitati.
          meaning: It’s unlimited.
    ask-roaming:
      intent: ask_roaming
      target: Funziona anche all’estero?
      english: Does it work abroad?
      responses:
        - countryCodes: [IT]
          target: Nell’Unione europea sì, in Svizzera si paga a parte.
          meaning: In the EU, yes. Switzerland costs extra.
        - target: Serve un pacchetto a parte.
          meaning: You need a separate bundle.
        - target: Sì, ma con meno giga.
          meaning: Yes, but with less data.
    ask-sim-id-needed:
      intent: ask_sim_id_needed
      target: Le serve il mio passaporto?
      english: Do you need my passport?
      responses:
        - target: Sì, devo registrare la scheda.
          meaning: Yes, I have to register the card.
        - target: Sì, l’originale, non una foto.
          meaning: Yes, the original, not a photo.
    have-tax-code:
      speakerRole: staff
      countryCodes: [IT]
      target: Ha il codice fiscale?
      english: Do you have an Italian tax code?
      responses:
        - target: No, vivo all’estero.
          meaning: No, I live abroad.
        - target: Basta il passaporto?
          meaning: Is my passport enough?
    plan-renews:
      target: L’offerta si rinnova da sola?
      english: Does the plan renew automatically?
      responses:
        - target: Sì, se c’è credito.
          meaning: Yes, if there’s credit.
        - target: No, scade e basta.
          meaning: No, it just expires.
  Setting up:
    ask-sim-setup:
      intent: ask_sim_setup
      target: Me la può attivare lei?
      english: Could you set it up for me?
      responses:
        - target: Certo, mi dia il telefono.
          meaning: Of course, give me the phone.
        - target: Si attiva da sola entro un paio d’ore.
          meaning: It activates by itself within a couple of hours.
    unlock-phone:
      speakerRole: staff
      target: Mi sblocca il telefono?
      english: Could you unlock your phone for me?
      responses:
        - target: Ecco fatto.
          meaning: There you are.
        - target: Un attimo.
          meaning: One moment.
    ask-own-number:
      intent: ask_own_number
      target: Qual è il mio nuovo numero?
      english: What’s my new number?
      responses:
        - target: È scritto sulla confezione.
          meaning: It’s written on the pack.
        - target: Le arriva per messaggio.
          meaning: You’ll get it by text.
    top-up-phone:
      intent: top_up_phone
      target: Vorrei fare una ricarica.
      english: I’d like to top up my phone.
      responses:
        - target: Da quanto?
          meaning: How much?
          answers:
            - target: Da dieci.
              english: Ten.
            - target: Da venti.
              english: Twenty.
        - target: Mi scriva il numero.
          meaning: Write down the number for me.
    report-no-data:
      intent: report_no_data
      target: La connessione dati non funziona.
      english: My mobile data isn’t working.
      responses:
        - target: Provi a riavviare il telefono.
          meaning: Try restarting the phone.
        - target: Ha finito i giga.
          meaning: You’ve used up your data.
  Accessories and repairs:
    buy-charger:
      intent: buy_charger
      answerInput: price
      target: Mi serve un caricatore per questo telefono.
      english: I need a charger for this phone.
      responses:
        - target: Anche il cavo?
          meaning: The cable too?
          answers:
            - target: Sì, grazie.
              english: Yes, please.
            - target: Solo il cavo.
              english: Just the cable.
            - target: No, il cavo ce l’ho.
              english: No, I have the cable.
        - target: Per questo modello non ne ho.
          meaning: I don’t have one for this model.
    buy-plug-adapter:
      intent: buy_plug_adapter
      target: Vendete adattatori per le prese?
      english: Do you sell plug adapters?
      responses:
        - target: Sì, questo è universale.
          meaning: Yes, this one is universal.
        - target: No, provi dal ferramenta.
          meaning: No, try the hardware shop.
    buy-power-bank:
      intent: buy_power_bank
      target: Vendete batterie portatili?
      english: Do you sell power banks?
      responses:
        - target: Sì, sono accanto alla cassa.
          meaning: Yes, they’re next to the till.
        - target: Le abbiamo finite.
          meaning: We’ve sold out.
    report-broken-screen:
      intent: report_broken_screen
      target: Potete riparare uno schermo rotto?
      english: Can you fix a broken screen?
      responses:
        - target: Sì, in giornata.
          meaning: Yes, the same day.
        - target: Devo ordinare il pezzo.
          meaning: I’ll have to order the part.
    report-phone-dead:
      intent: report_phone_dead
      target: Il telefono non si accende.
      english: My phone won’t turn on.
      responses:
        - target: È caduto o si è bagnato?
          meaning: Has it been dropped or got wet?
          answers:
            - target: È caduto.
              english: It was dropped.
            - target: Si è bagnato.
              english: It got wet.
            - target: No, si è spento da solo.
              english: No, it went off by itself.
        - target: Proviamo a metterlo in carica.
          meaning: Let’s try charging it.
    have-backup:
      speakerRole: staff
      target: Ha una copia dei suoi dati?
      english: Do you have a backup of your data?
      responses:
        - target: Sì, è tutto salvato.
          meaning: Yes, it’s all saved.
        - target: No, non cancelli niente, per favore.
          meaning: No, please don’t erase anything.
    ask-repair-cost:
      intent: ask_repair_cost
      target: Quanto costa la riparazione?
      english: How much will the repair cost?
      responses:
        - target: Novanta, tutto compreso.
          meaning: Ninety, all in.
        - target: Prima devo aprirlo.
          meaning: I need to open it first.
    ask-repair-ready:
      intent: ask_repair_ready
      target: Quando sarà pronto?
      english: When will it be ready?
      responses:
        - target: Stasera alle sei.
          meaning: At six this evening.
        - target: Non prima di domani.
          meaning: Not before tomorrow.
