note: >-
  A prepaid SIM is a “předplacená karta”, sold in operators’ shops, newsagents and supermarkets. Ask for it to be working before you leave,
  and check the allowance abroad if you are travelling on. Sockets are 230 volts, with two round holes and an earth pin.
sections:
  SIM cards:
    calls-or-data:
      speakerRole: staff
      target: Chcete i volání, nebo jen data?
      english: Do you want calls too, or just data?
      responses:
        - target: Jen data.
          meaning: Just data.
        - target: Volání i data.
          meaning: Calls and data.
    buy-sim-card:
      intent: buy_sim_card
      target: Prosím předplacenou simku.
      english: I’d like a prepaid SIM card.
      responses:
        - target: Tahle je za dvě stě, i s kreditem.
          meaning: This one is two hundred, with credit.
        - target: Na jak dlouho ji potřebujete?
          meaning: How long do you need it for?
          answers:
            - target: '{period}.'
              english: '{period}.'
              slots: {period: for_period}
            - target: Ještě nevím.
              english: I don’t know yet.
    ask-esim:
      intent: ask_esim
      target: Prodáváte eSIM?
      english: Do you sell eSIMs?
      responses:
        - target: Ano, stačí načíst kód.
          meaning: Yes, you just scan a code.
        - target: K předplacené kartě ne.
          meaning: Not for prepaid.
    ask-data-plan:
      intent: ask_data_plan
      target: Potřebuji data {period}.
      english: I need data {period}.
      slots: {period: for_period=two_weeks}
      responses:
        - target: Nejvýhodnější je tenhle balíček.
          meaning: This bundle is the best value.
        - target: Máme jen měsíční balíčky.
          meaning: We only have monthly bundles.
    ask-data-allowance:
      intent: ask_data_allowance
      target: Kolik dat je v ceně?
      english: How much data is included?
      responses:
        - target: Deset giga.
          meaning: Ten gigabytes.
        - target: Data jsou neomezená.
          meaning: The data is unlimited.
    ask-roaming:
      intent: ask_roaming
      target: Funguje to i v zahraničí?
      english: Does it work abroad?
      responses:
        - target: V Evropské unii ano.
          meaning: In the European Union, yes.
        - target: Ne, tenhle balíček platí jen v Česku.
          meaning: No, this bundle is only valid in Czechia.
    ask-sim-id-needed:
      intent: ask_sim_id_needed
      target: Potřebujete můj pas?
      english: Do you need my passport?
      responses:
        - target: Na předplacenou kartu ne.
          meaning: Not for a prepaid card.
        - target: Jen když chcete smlouvu.
          meaning: Only if you want a contract.
  Setting up:
    unlock-phone:
      speakerRole: staff
      target: Odemkněte mi prosím telefon.
      english: Please unlock your phone for me.
      responses:
        - target: Prosím, tady.
          meaning: Here you are.
        - target: Radši mi ukažte, co mám zmáčknout.
          meaning: I’d rather you showed me what to press.
    ask-sim-setup:
      intent: ask_sim_setup
      target: Můžete mi to nastavit?
      english: Could you set it up for me?
      responses:
        - target: Jistě, dejte mi telefon.
          meaning: Certainly, give me the phone.
        - target: Stačí vložit simku a restartovat telefon.
          meaning: Just put the SIM in and restart the phone.
    ask-own-number:
      intent: ask_own_number
      target: Jaké mám nové číslo?
      english: What’s my new number?
      responses:
        - target: Je tady na obalu.
          meaning: It’s here on the pack.
        - target: Napíšu vám ho.
          meaning: I’ll write it down for you.
    top-up-phone:
      intent: top_up_phone
      target: Chci si dobít kredit.
      english: I’d like to top up my phone.
      responses:
        - target: Za kolik?
          meaning: How much?
          answers:
            - target: Dobijte mi {sum}.
              english: Put {sum} on it.
              slots: {sum: small_sum=300}
            - target: Kolik je minimum?
              english: What’s the minimum?
        - target: Napište mi své číslo.
          meaning: Write down your number for me.
    report-no-data:
      intent: report_no_data
      target: Nefungují mi mobilní data.
      english: My mobile data isn’t working.
      responses:
        - target: Máte vyčerpaný balíček.
          meaning: Your bundle is used up.
        - target: Podívám se do nastavení.
          meaning: I’ll look at the settings.
    bundle-renews:
      target: Obnovuje se ten balíček automaticky?
      english: Does the bundle renew automatically?
      responses:
        - target: Ano, dokud máte kredit.
          meaning: Yes, as long as you have credit.
        - target: Ne, sám skončí.
          meaning: No, it ends by itself.
  Accessories:
    buy-charger:
      intent: buy_charger
      target: Potřebuji nabíječku na tenhle telefon.
      english: I need a charger for this phone.
      responses:
        - target: I s kabelem?
          meaning: With a cable?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, kabel mám.
              english: No, I have a cable.
        - target: Na tenhle typ nemáme.
          meaning: We have none for this model.
    buy-plug-adapter:
      intent: buy_plug_adapter
      target: Prodáváte adaptéry do zásuvky?
      english: Do you sell plug adapters?
      responses:
        - target: Na jakou zástrčku?
          meaning: For which plug?
          answers:
            - target: Na britskou.
              english: British.
            - target: Na americkou.
              english: American.
            - target: Na tuhle.
              english: This one.
        - target: Zkuste elektro.
          meaning: Try an electrical shop.
    buy-power-bank:
      intent: buy_power_bank
      target: Prodáváte powerbanky?
      english: Do you sell power banks?
      responses:
        - target: Ano, tady jsou.
          meaning: Yes, here they are.
        - target: Jsou vyprodané.
          meaning: They’re sold out.
  Repairs:
    got-wet:
      speakerRole: staff
      target: Dostala se do něj voda?
      english: Has water got into it?
      responses:
        - target: Ano, namočil se.
          meaning: Yes, it got wet.
        - target: Ne, jen mi spadl.
          meaning: No, I just dropped it.
    data-backed-up:
      speakerRole: staff
      target: Máte data zálohovaná?
      english: Is your data backed up?
      responses:
        - target: Ano, mám.
          meaning: Yes, it is.
        - target: Ne, nic prosím nemažte.
          meaning: No, please don’t erase anything.
    report-broken-screen:
      intent: report_broken_screen
      target: Opravíte rozbitý displej?
      english: Can you fix a broken screen?
      responses:
        - target: Ano, na počkání.
          meaning: Yes, while you wait.
        - target: Díl musíme objednat.
          meaning: We have to order the part.
    report-phone-dead:
      intent: report_phone_dead
      target: Nejde mi zapnout telefon.
      english: My phone won’t turn on.
      responses:
        - target: Zkusím ho připojit k nabíječce.
          meaning: I’ll try it on a charger.
        - target: Asi odešla baterie.
          meaning: The battery has probably gone.
    ask-repair-cost:
      intent: ask_repair_cost
      target: Kolik bude oprava stát?
      english: How much will the repair cost?
      responses:
        - target: Kolem dvou tisíc.
          meaning: Around two thousand.
        - target: To řeknu, až ho otevřu.
          meaning: I can tell you once I’ve opened it.
    ask-repair-ready:
      intent: ask_repair_ready
      target: Kdy to bude hotové?
      english: When will it be ready?
      responses:
        - target: Dnes v pět.
          meaning: At five today.
        - target: Nejdřív pozítří.
          meaning: The day after tomorrow at the earliest.
