note: >-
  The main networks are MEO, NOS and Vodafone, with shops in most shopping centres. A mobile is a “telemóvel”, a prepaid card a “cartão
  pré-pago” and a top-up a “carregamento”. Take your passport, and check that the data works before you leave.
sections:
  SIM and data:
    data-or-calls:
      speakerRole: staff
      target: Quer só Internet ou também chamadas?
      english: Do you want just data, or calls too?
      responses:
        - target: Só Internet.
          meaning: Just data.
        - target: Internet e chamadas.
          meaning: Data and calls.
    buy-sim-card:
      intent: buy_sim_card
      target: Queria um cartão pré-pago para o telemóvel.
      english: I’d like a prepaid SIM card.
      responses:
        - target: Este custa quinze euros.
          meaning: This one costs fifteen euros.
        - target: Quanto tempo fica em Portugal?
          meaning: How long are you in Portugal?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration=one_week}
            - target: Ainda não sei.
              english: I don’t know yet.
    ask-esim:
      intent: ask_esim
      target: Vendem cartões eSIM?
      audioText: Vendem cartões i sim?
      english: Do you sell eSIMs?
      responses:
        - target: Vendemos, basta ler este código.
          meaning: We do; just scan this code.
        - target: Em pré-pago, só cartão físico.
          meaning: For prepaid, only a physical card.
    ask-data-plan:
      intent: ask_data_plan
      target: Preciso de dados móveis para {duration}.
      english: I need data for {duration}.
      slots: {duration: duration=two_weeks}
      responses:
        - target: Este tarifário deve chegar.
          meaning: This plan should be enough.
        - target: Usa muita Internet?
          meaning: Do you use a lot of data?
          answers:
            - target: Sim, bastante.
              english: Yes, quite a lot.
            - target: Só mapas e mensagens.
              english: Only maps and messages.
    ask-data-allowance:
      intent: ask_data_allowance
      target: Quantos gigas inclui?
      english: How much data is included?
      responses:
        - target: Trinta gigas.
          meaning: Thirty gigabytes.
        - target: Os dados são ilimitados.
          meaning: The data is unlimited.
    ask-roaming:
      intent: ask_roaming
      target: Funciona no estrangeiro?
      english: Does it work abroad?
      responses:
        - target: Na União Europeia, com limite.
          meaning: In the European Union, with a limit.
        - target: Não, só em Portugal.
          meaning: No, only in Portugal.
    works-on-islands:
      target: Também funciona na Madeira e nos Açores?
      english: Does it work in Madeira and the Azores too?
      responses:
        - target: Funciona, ao mesmo preço.
          meaning: It does, at the same price.
        - target: Sim, mas na serra há pouca rede.
          meaning: Yes, but there’s little signal in the mountains.
    ask-sim-id-needed:
      intent: ask_sim_id_needed
      target: Precisa do meu passaporte?
      english: Do you need my passport?
      responses:
        - target: Sim, para o registo.
          meaning: Yes, for the registration.
        - target: Não é preciso.
          meaning: There’s no need.
  Setting up:
    phone-unlocked:
      speakerRole: staff
      target: O telemóvel está desbloqueado?
      english: Is the phone unlocked?
      responses:
        - target: Está, funciona em qualquer rede.
          meaning: Yes, it works on any network.
        - target: Não sei, pode ver?
          meaning: I don’t know; can you check?
    ask-sim-setup:
      intent: ask_sim_setup
      target: Pode deixar tudo a funcionar?
      english: Could you set it up for me?
      responses:
        - target: Posso, desbloqueie o ecrã.
          meaning: I can; unlock the screen.
        - target: Basta reiniciar o telemóvel.
          meaning: Just restart the phone.
    ask-own-number:
      intent: ask_own_number
      target: Qual é o meu número novo?
      english: What’s my new number?
      responses:
        - target: Está escrito na embalagem.
          meaning: It’s written on the packet.
        - target: Vai recebê-lo por mensagem.
          meaning: You’ll get it by text.
    top-up-phone:
      intent: top_up_phone
      target: Queria carregar o saldo do telemóvel.
      english: I’d like to top up my phone.
      responses:
        - target: Com quanto?
          meaning: With how much?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: small_euro_amount=10}
            - target: Com o mínimo.
              english: With the minimum.
        - target: Diga-me o número.
          meaning: Tell me the number.
    report-no-data:
      intent: report_no_data
      target: Os dados móveis não funcionam.
      english: My mobile data isn’t working.
      responses:
        - target: Já gastou os dados todos.
          meaning: You’ve used all your data.
        - target: Deixe-me ver as definições.
          meaning: Let me see the settings.
  Accessories:
    buy-charger:
      intent: buy_charger
      target: Preciso de um carregador para este telemóvel.
      english: I need a charger for this phone.
      responses:
        - target: Este serve.
          meaning: This one fits.
        - target: Com cabo?
          meaning: With a cable?
          answers:
            - target: Sim, por favor.
              english: Yes, please.
            - target: Já tenho o cabo.
              english: I already have the cable.
    buy-plug-adapter:
      intent: buy_plug_adapter
      target: Vendem adaptadores de tomada?
      english: Do you sell plug adapters?
      responses:
        - target: Temos este universal.
          meaning: We have this universal one.
        - target: Não, tente na loja de ferragens.
          meaning: No, try the hardware shop.
    buy-power-bank:
      intent: buy_power_bank
      target: Vendem baterias externas?
      english: Do you sell power banks?
      responses:
        - target: Estão naquela vitrina.
          meaning: They’re in that display case.
        - target: Estão esgotadas.
          meaning: They’re sold out.
  Repairs:
    what-is-fault:
      speakerRole: staff
      target: Qual é a avaria?
      english: What’s wrong with it?
      responses:
        - target: Não carrega.
          meaning: It won’t charge.
        - target: Caiu à água.
          meaning: It fell in water.
    have-backup:
      speakerRole: staff
      target: Tem cópia de segurança?
      english: Do you have a backup?
      responses:
        - target: Tenho, sim.
          meaning: Yes, I do.
        - target: Não, não apague nada.
          meaning: No, don’t erase anything.
    report-broken-screen:
      intent: report_broken_screen
      target: Consegue arranjar um ecrã partido?
      english: Can you fix a broken screen?
      responses:
        - target: Consigo, ainda hoje.
          meaning: I can, today.
        - target: Para este modelo não tenho peça.
          meaning: I have no part for this model.
    report-phone-dead:
      intent: report_phone_dead
      target: O meu telemóvel não liga.
      english: My phone won’t turn on.
      responses:
        - target: Pode ser da bateria.
          meaning: It may be the battery.
        - target: Apanhou água?
          meaning: Did it get wet?
          answers:
            - target: Sim.
              english: Yes.
            - target: Não.
              english: No.
    ask-repair-cost:
      intent: ask_repair_cost
      target: Quanto vai custar a reparação?
      english: How much will the repair cost?
      responses:
        - target: Noventa euros, com a peça.
          meaning: Ninety euros, including the part.
        - target: Só sei depois de abrir.
          meaning: I’ll only know once it’s open.
    ask-repair-ready:
      intent: ask_repair_ready
      target: Quando fica pronto?
      english: When will it be ready?
      responses:
        - target: Hoje, às seis.
          meaning: Today at six.
        - target: Só amanhã à tarde.
          meaning: Not until tomorrow afternoon.
