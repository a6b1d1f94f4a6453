note: >-
  Prepaid SIM cards are sold in phone shops and many supermarkets. Check that data works before you leave the shop. Sockets are 230 volts
  and take plugs with two round pins.
countryNotes:
  - countryCodes: [BE]
    text: >-
      A prepaid card must be registered in your name before it works, so bring your passport.
sections:
  SIM and data:
    prepaid-or-contract:
      speakerRole: staff
      target: Wilt u prepaid of een abonnement?
      english: Would you like pay-as-you-go or a contract?
      responses:
        - target: Prepaid, graag.
          meaning: Pay-as-you-go, please.
        - target: Ik blijf maar {duration}.
          meaning: I’m only staying for {duration}.
          slots: {duration: duration}
    buy-sim-card:
      intent: buy_sim_card
      target: Ik wil graag een prepaid simkaart.
      english: I’d like a prepaid SIM card.
      responses:
        - target: Alleen data, of ook om te bellen?
          meaning: Data only, or for calls too?
          answers:
            - target: Alleen data.
              english: Data only.
            - target: Allebei, graag.
              english: Both, please.
        - target: Die kost tien euro.
          meaning: That’s ten euros.
    ask-esim:
      intent: ask_esim
      target: Kan ik hier een eSIM kopen?
      english: Can I buy an eSIM here?
      responses:
        - target: Ja, u hoeft alleen een code te scannen.
          meaning: Yes, you just need to scan a code.
        - target: Alleen bij een abonnement.
          meaning: Only with a contract.
    ask-data-plan:
      intent: ask_data_plan
      target: Ik heb mobiele data nodig voor {duration}.
      english: I need mobile data for {duration}.
      slots: {duration: duration=two_weeks}
      responses:
        - target: Dan raad ik deze bundel aan.
          meaning: Then I recommend this bundle.
        - target: Kijkt u veel video’s?
          meaning: Do you watch a lot of videos?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee, vooral kaarten en berichten.
              english: No, mostly maps and messages.
    ask-data-allowance:
      intent: ask_data_allowance
      target: Hoeveel data zit erbij?
      english: How much data is included?
      responses:
        - target: Tien gigabyte.
          meaning: Ten gigabytes.
        - target: Het is onbeperkt.
          meaning: It’s unlimited.
    ask-roaming:
      intent: ask_roaming
      target: Werkt het ook in het buitenland?
      english: Does it work abroad?
      responses:
        - target: Ja, in de hele Europese Unie.
          meaning: Yes, throughout the European Union.
        - target: Buiten de Europese Unie betaalt u extra.
          meaning: Outside the European Union you pay extra.
    ask-sim-id-needed:
      intent: ask_sim_id_needed
      target: Heeft u mijn paspoort nodig?
      english: Do you need my passport?
      responses:
        - countryCodes: [NL]
          target: Voor prepaid niet.
          meaning: Not for pay-as-you-go.
        - countryCodes: [BE]
          target: Ja, registratie is verplicht.
          meaning: Yes, registration is compulsory.
        - target: Laat het maar even zien.
          meaning: Just let me see it.
    ask-sim-setup:
      intent: ask_sim_setup
      target: Kunt u het voor me instellen?
      english: Could you set it up for me?
      responses:
        - target: Ja, ontgrendel uw telefoon maar.
          meaning: Yes, just unlock your phone.
        - target: Dat moet u zelf online doen.
          meaning: You have to do that yourself online.
    ask-own-number:
      intent: ask_own_number
      target: Wat is mijn nieuwe nummer?
      english: What’s my new number?
      responses:
        - target: Het staat op de verpakking.
          meaning: It’s on the packaging.
        - target: U krijgt het zo in een berichtje.
          meaning: You’ll get it in a text shortly.
    top-up-phone:
      intent: top_up_phone
      target: Ik wil graag beltegoed kopen.
      english: I’d like to top up my phone.
      responses:
        - target: Voor hoeveel?
          meaning: How much?
          answers:
            - target: Voor {amount}.
              english: '{amount}.'
              slots: {amount: top_up_amount}
            - target: Het laagste bedrag.
              english: The smallest amount.
        - target: Van welke provider?
          meaning: Which network are you on?
          answers:
            - target: Ik laat het u zien.
              english: I’ll show you.
            - target: Dat weet ik niet.
              english: I don’t know.
    report-no-data:
      intent: report_no_data
      target: Mijn mobiele internet werkt niet.
      english: My mobile data isn’t working.
      responses:
        - target: Zet uw telefoon eens uit en weer aan.
          meaning: Try turning your phone off and on again.
        - target: Uw bundel is op.
          meaning: You’ve used up your allowance.
  Accessories:
    which-phone:
      speakerRole: staff
      target: Wat voor telefoon heeft u?
      english: What kind of phone do you have?
      responses:
        - target: Deze hier.
          meaning: This one here.
        - target: Ik schrijf het op.
          meaning: I’ll write it down.
    buy-charger:
      intent: buy_charger
      target: Ik heb een oplader nodig voor deze telefoon.
      english: I need a charger for this phone.
      responses:
        - target: Alleen de kabel, of ook de stekker?
          meaning: Just the cable, or the plug too?
          answers:
            - target: Alleen de kabel.
              english: Just the cable.
            - target: Allebei, graag.
              english: Both, please.
        - target: Die hebben we niet op voorraad.
          meaning: We don’t have that in stock.
    buy-plug-adapter:
      intent: buy_plug_adapter
      target: Verkoopt u reisstekkers?
      english: Do you sell plug adapters?
      responses:
        - target: Voor een stekker uit welk land?
          meaning: Which country is your plug from?
          answers:
            - target: Uit {country}.
              english: From {country}.
              slots: {country: country}
            - target: Ik laat u de stekker zien.
              english: I’ll show you the plug.
        - target: Probeer het op het station.
          meaning: Try the station.
    buy-power-bank:
      intent: buy_power_bank
      target: Verkoopt u powerbanks?
      english: Do you sell power banks?
      responses:
        - target: Ja, ze hangen daar.
          meaning: Yes, they’re over there.
        - target: Die zijn uitverkocht.
          meaning: They’ve sold out.
    bike-phone-holder:
      target: Heeft u een telefoonhouder voor op de fiets?
      english: Do you have a phone holder for a bike?
      responses:
        - target: Ja, deze past op elk stuur.
          meaning: Yes, this one fits any handlebar.
        - target: Vraag het bij de fietsenmaker.
          meaning: Ask at the bike shop.
  Repairs:
    report-broken-screen:
      intent: report_broken_screen
      target: Kunt u een kapot scherm repareren?
      english: Can you fix a broken screen?
      responses:
        - target: Ja, binnen een uur.
          meaning: Yes, within an hour.
        - target: Dat onderdeel moet ik bestellen.
          meaning: I’d have to order that part.
    report-phone-dead:
      intent: report_phone_dead
      target: Mijn telefoon gaat niet meer aan.
      english: My phone won’t turn on.
      responses:
        - target: Is hij nat geworden?
          meaning: Did it get wet?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
        - target: Ik leg hem even aan de lader.
          meaning: I’ll put it on charge for a moment.
    have-backup:
      speakerRole: staff
      target: Heeft u een reservekopie van uw gegevens?
      english: Do you have a backup of your data?
      responses:
        - target: Ja.
          meaning: Yes.
        - target: Nee, wis alstublieft niets.
          meaning: No, please don’t erase anything.
    ask-repair-cost:
      intent: ask_repair_cost
      target: Wat gaat de reparatie kosten?
      english: How much will the repair cost?
      responses:
        - target: Ongeveer negentig euro.
          meaning: About ninety euros.
        - target: Dat weet ik pas als ik hem heb opengemaakt.
          meaning: I won’t know until I’ve opened it up.
    ask-repair-ready:
      intent: ask_repair_ready
      target: Wanneer is het klaar?
      english: When will it be ready?
      responses:
        - target: Om vier uur.
          meaning: At four.
        - target: Morgen pas.
          meaning: Not until tomorrow.
    keep-photos:
      target: Blijven mijn foto’s bewaard?
      english: Will I still have my photos?
      responses:
        - target: Normaal gesproken wel.
          meaning: Usually, yes.
        - target: Dat kan ik niet garanderen.
          meaning: I can’t guarantee that.
