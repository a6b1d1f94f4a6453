note: >-
  A prepaid SIM must be registered to you, so bring your passport. Ask for “prepago”, not “contrato”, and check that the data works before
  you leave the shop. Sockets take the round two-pin European plug.
sections:
  SIM and data:
    buy-sim-card:
      intent: buy_sim_card
      target: Quería una tarjeta SIM de prepago.
      english: I’d like a prepaid SIM card.
      responses:
        - target: Las hay desde diez euros.
          meaning: They start at ten euros.
        - target: Aquí solo hacemos contratos.
          meaning: We only do contracts here.
    data-only-or-calls:
      speakerRole: staff
      target: ¿Solo datos o también llamadas?
      english: Data only, or calls too?
      responses:
        - target: Solo datos.
          meaning: Data only.
        - target: Con llamadas también.
          meaning: With calls too.
    ask-esim:
      intent: ask_esim
      target: ¿Venden tarjetas eSIM?
      english: Do you sell eSIMs?
      responses:
        - target: Sí, se activa con un código.
          meaning: Yes, it’s activated with a code.
        - target: En prepago, solo tarjeta física.
          meaning: For prepaid, only a physical card.
    ask-data-plan:
      intent: ask_data_plan
      target: Necesito datos para {duration}.
      english: I need data for {duration}.
      slots: {duration: duration=two_weeks}
      responses:
        - target: Este bono cuesta quince euros.
          meaning: This bundle costs fifteen euros.
        - target: Todos los bonos son de veintiocho días.
          meaning: All the bundles last twenty-eight days.
    ask-data-allowance:
      intent: ask_data_allowance
      target: ¿Cuántos gigas incluye?
      english: How many gigabytes are included?
      responses:
        - target: Cincuenta gigas.
          meaning: Fifty gigabytes.
        - target: Los datos son ilimitados.
          meaning: The data is unlimited.
    ask-roaming:
      intent: ask_roaming
      target: ¿Funciona en el extranjero?
      english: Does it work abroad?
      responses:
        - target: En la Unión Europea sí, con un límite.
          meaning: In the European Union, yes, up to a limit.
        - target: En Andorra y en Marruecos se paga aparte.
          meaning: In Andorra and Morocco it costs extra.
    ask-automatic-renewal:
      target: ¿Se renueva automáticamente?
      english: Does it renew automatically?
      responses:
        - target: Solo si tiene saldo.
          meaning: Only if you have credit.
        - target: No, caduca sin más.
          meaning: No, it simply expires.
    ask-sim-id-needed:
      intent: ask_sim_id_needed
      target: ¿Necesita mi pasaporte?
      english: Do you need my passport?
      responses:
        - target: Sí, es obligatorio para dar de alta la línea.
          meaning: Yes, it’s required to register the line.
        - target: Sí, el original; no vale una foto.
          meaning: Yes, the original; a photo won’t do.
  Setting up:
    is-phone-unlocked:
      speakerRole: staff
      target: ¿Su móvil es libre?
      english: Is your phone unlocked for any network?
      responses:
        - target: Sí, es libre.
          meaning: Yes, it’s unlocked.
        - target: No lo sé, ¿podemos probar?
          meaning: I don’t know. Can we try?
    ask-sim-setup:
      intent: ask_sim_setup
      target: ¿Me la puede dejar configurada?
      english: Could you set it up for me?
      responses:
        - target: Sí, desbloquee el móvil.
          meaning: Yes, unlock your phone.
        - target: Ya está; tarda unos minutos en activarse.
          meaning: It’s done; it takes a few minutes to activate.
    ask-own-number:
      intent: ask_own_number
      target: ¿Cuál es mi número nuevo?
      english: What’s my new number?
      responses:
        - target: Viene en el sobre.
          meaning: It’s on the envelope.
        - target: Le llegará en un mensaje.
          meaning: You’ll get it in a text.
    top-up-phone:
      intent: top_up_phone
      target: Quería recargar el móvil.
      english: I’d like to top up my phone.
      responses:
        - target: ¿Cuánto le pongo?
          meaning: How much shall I add?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: euro_amount=10}
            - target: Lo mínimo.
              english: The minimum.
        - target: Escríbame aquí el número.
          meaning: Write the number here for me.
    report-no-data:
      intent: report_no_data
      target: No me funcionan los datos.
      english: My mobile data isn’t working.
      responses:
        - target: Apague el móvil y vuelva a encenderlo.
          meaning: Turn the phone off and on again.
        - target: Se le han acabado los gigas.
          meaning: You’ve used up your data.
  Accessories:
    buy-charger:
      intent: buy_charger
      target: Necesito un cargador para este móvil.
      english: I need a charger for this phone.
      responses:
        - target: ¿Con enchufe o solo el cable?
          meaning: With a plug, or just the cable?
          answers:
            - target: Con enchufe.
              english: With a plug.
            - target: Solo el cable.
              english: Just the cable.
        - target: Para ese modelo no tengo.
          meaning: I have none for that model.
    buy-plug-adapter:
      intent: buy_plug_adapter
      target: ¿Venden adaptadores de enchufe?
      english: Do you sell plug adapters?
      responses:
        - target: Sí, este es universal.
          meaning: Yes, this one is universal.
        - target: No, pruebe en un bazar.
          meaning: No, try a discount shop.
    buy-power-bank:
      intent: buy_power_bank
      target: ¿Venden baterías externas?
      english: Do you sell power banks?
      responses:
        - target: Sí, esta da para dos cargas.
          meaning: Yes, this one gives two charges.
        - target: Se nos han agotado.
          meaning: We’ve sold out.
    buy-screen-protector:
      target: ¿Tiene un protector de pantalla para este modelo?
      english: Do you have a screen protector for this model?
      responses:
        - target: Sí, y se lo pongo yo.
          meaning: Yes, and I’ll fit it for you.
        - target: Tendría que pedirlo.
          meaning: I’d have to order it.
  Repairs:
    report-broken-screen:
      intent: report_broken_screen
      target: ¿Pueden arreglar una pantalla rota?
      english: Can you fix a broken screen?
      responses:
        - target: Sí, tengo la pieza.
          meaning: Yes, I have the part.
        - target: Aquí no hacemos reparaciones.
          meaning: We don’t do repairs here.
    report-phone-dead:
      intent: report_phone_dead
      target: El móvil no se enciende.
      english: My phone won’t turn on.
      responses:
        - target: ¿Se ha mojado?
          meaning: Has it got wet?
          answers:
            - target: Sí.
              english: Yes.
            - target: No.
              english: No.
        - target: Puede ser la batería.
          meaning: It may be the battery.
    have-backup:
      speakerRole: staff
      target: ¿Tiene copia de seguridad?
      english: Do you have a backup?
      responses:
        - target: Sí, está todo guardado.
          meaning: Yes, everything is saved.
        - target: No, no borre nada, por favor.
          meaning: No, please don’t erase anything.
    ask-repair-cost:
      intent: ask_repair_cost
      target: ¿Cuánto costará la reparación?
      english: How much will the repair cost?
      responses:
        - target: Unos noventa euros.
          meaning: About ninety euros.
        - target: Tengo que abrirlo para saberlo.
          meaning: I need to open it to know.
    ask-repair-ready:
      intent: ask_repair_ready
      target: ¿Cuándo estará listo?
      english: When will it be ready?
      responses:
        - target: Hoy a las siete.
          meaning: Today at seven.
        - target: Mañana por la tarde.
          meaning: Tomorrow afternoon.
