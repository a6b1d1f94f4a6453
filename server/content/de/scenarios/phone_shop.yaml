note: >-
  A mobile phone is a “Handy”, and Wi-Fi is “WLAN”. A prepaid SIM must be registered to you, so bring your passport and have it activated in
  the shop. Ask for “Prepaid”, not a “Vertrag”, which is a contract.
countryNotes:
  - countryCodes: [DE, AT]
    text: >-
      EU roaming often leaves out Switzerland, where data can be very dear. Ask before you cross the border.
  - countryCodes: [CH]
    text: >-
      Switzerland is outside the EU’s roaming rules, so check your own plan. Swiss sockets take slim two-pin plugs but not the thick round
      German ones.
sections:
  SIM and data:
    prepaid-or-contract:
      speakerRole: staff
      target: Prepaid oder mit Vertrag?
      english: Prepaid or on contract?
      responses:
        - target: Prepaid, bitte.
          meaning: Prepaid, please.
        - target: Ich bleibe nur {duration}.
          meaning: I’m only staying for {duration}.
          slots: {duration: duration=two_weeks}
    registration-address:
      speakerRole: staff
      target: Ich brauche eine Adresse für die Registrierung.
      english: I need an address for the registration.
      responses:
        - target: Geht die Adresse vom Hotel?
          meaning: Will the hotel’s address do?
        - target: Hier ist meine Heimatadresse.
          meaning: Here’s my home address.
    buy-sim-card:
      intent: buy_sim_card
      target: Ich hätte gern eine Prepaid-SIM-Karte.
      english: I’d like a prepaid SIM card.
      responses:
        - target: Nur Daten oder auch zum Telefonieren?
          meaning: Data only, or calls too?
          answers:
            - target: Nur Daten.
              english: Data only.
            - target: Beides, bitte.
              english: Both, please.
        - target: Gern, dafür brauche ich Ihren Pass.
          meaning: Certainly; I need your passport for that.
    ask-esim:
      intent: ask_esim
      target: Gibt es das auch als eSIM?
      english: Do you do that as an eSIM?
      responses:
        - target: Ja, Sie scannen nur einen Code.
          meaning: Yes, you just scan a code.
        - target: Nur mit Vertrag.
          meaning: Only on contract.
    ask-data-plan:
      intent: ask_data_plan
      target: Ich brauche mobile Daten für {duration}.
      english: I need data for {duration}.
      slots: {duration: duration=two_weeks}
      responses:
        - target: Wie viel brauchen Sie ungefähr?
          meaning: Roughly how much do you need?
          answers:
            - target: Nur für Karten und Nachrichten.
              english: Just for maps and messages.
            - target: So viel wie möglich.
              english: As much as possible.
        - target: Unsere Pakete laufen vier Wochen.
          meaning: Our bundles run for four weeks.
    ask-data-allowance:
      intent: ask_data_allowance
      target: Wie viel Datenvolumen ist dabei?
      english: How much data is included?
      responses:
        - target: Zwanzig Gigabyte.
          meaning: Twenty gigabytes.
        - target: Das ist unbegrenzt.
          meaning: It’s unlimited.
    ask-roaming:
      intent: ask_roaming
      target: Funktioniert das auch im Ausland?
      english: Does it work abroad?
      responses:
        - countryCodes: [DE, AT]
          target: In der EU ja, die Schweiz kostet extra.
          meaning: In the EU, yes; Switzerland costs extra.
        - target: Nur mit einem Zusatzpaket.
          meaning: Only with an add-on.
        - countryCodes: [CH]
          target: Nein, nur in der Schweiz.
          meaning: No, only in Switzerland.
    ask-sim-id-needed:
      intent: ask_sim_id_needed
      target: Brauchen Sie meinen Pass?
      english: Do you need my passport?
      responses:
        - target: Ja, das ist Vorschrift.
          meaning: Yes, it’s the law.
        - target: Ja, im Original, bitte.
          meaning: Yes, the original, please.
    ask-sim-setup:
      intent: ask_sim_setup
      target: Könnten Sie das für mich einrichten?
      english: Could you set it up for me?
      responses:
        - target: Gern, entsperren Sie bitte das Handy.
          meaning: Certainly; please unlock the phone.
        - target: Das müssen Sie online machen.
          meaning: You have to do that online.
    ask-own-number:
      intent: ask_own_number
      target: Wie ist meine neue Nummer?
      english: What’s my new number?
      responses:
        - target: Die steht hier auf der Packung.
          meaning: It’s here on the pack.
        - target: Die bekommen Sie gleich als Nachricht.
          meaning: You’ll get it in a message shortly.
    top-up-phone:
      intent: top_up_phone
      target: Ich möchte mein Guthaben aufladen.
      english: I’d like to top up my phone.
      responses:
        - target: Bei welchem Anbieter sind Sie?
          meaning: Which network are you with?
          answers:
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Der Code steht auf dem Bon.
          meaning: The code is on the receipt.
    auto-renewal:
      target: Verlängert sich das automatisch?
      english: Does it renew automatically?
      responses:
        - target: Nur, solange Guthaben drauf ist.
          meaning: Only while there’s credit on it.
        - target: Nein, es endet von selbst.
          meaning: No, it ends by itself.
  Accessories:
    which-model:
      speakerRole: staff
      target: Welches Modell haben Sie?
      english: Which model do you have?
      responses:
        - target: Dieses hier.
          meaning: This one.
        - target: Ich schaue in den Einstellungen nach.
          meaning: I’ll look in the settings.
    buy-charger:
      intent: buy_charger
      target: Ich brauche ein Ladegerät für dieses Handy.
      english: I need a charger for this phone.
      responses:
        - target: Mit Kabel?
          meaning: With a cable?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Nein, nur das Netzteil.
              english: No, just the plug.
        - target: Dafür haben wir leider keins.
          meaning: We don’t have one for that, I’m afraid.
    buy-plug-adapter:
      intent: buy_plug_adapter
      target: Verkaufen Sie Reiseadapter?
      english: Do you sell plug adapters?
      responses:
        - target: Für welchen Stecker?
          meaning: For which plug?
          answers:
            - target: Für einen britischen.
              english: A British one.
            - target: Für einen amerikanischen.
              english: An American one.
            - target: Für diesen hier.
              english: This one.
        - target: Die gibt es im Elektromarkt.
          meaning: You can get those at the electrical shop.
    buy-power-bank:
      intent: buy_power_bank
      target: Haben Sie Powerbanks?
      english: Do you sell power banks?
      responses:
        - target: Ja, neben der Kasse.
          meaning: Yes, next to the till.
        - target: Die sind ausverkauft.
          meaning: They’ve sold out.
  Repairs:
    have-backup:
      speakerRole: staff
      target: Haben Sie Ihre Daten gesichert?
      english: Have you backed up your data?
      responses:
        - target: Ja, alles ist gesichert.
          meaning: Yes, everything is backed up.
        - target: Nein, bitte nichts löschen.
          meaning: No, please don’t delete anything.
    report-no-data:
      intent: report_no_data
      target: Meine mobilen Daten funktionieren nicht.
      english: My mobile data isn’t working.
      responses:
        - target: Starten Sie das Handy einmal neu.
          meaning: Try restarting the phone.
        - target: Ihr Datenvolumen ist aufgebraucht.
          meaning: You’ve used up your data.
    report-broken-screen:
      intent: report_broken_screen
      target: Können Sie ein kaputtes Display reparieren?
      english: Can you fix a broken screen?
      responses:
        - target: Ja, das Ersatzteil habe ich da.
          meaning: Yes, I have the part in stock.
        - target: Das müssten wir einschicken.
          meaning: We’d have to send it away.
    report-phone-dead:
      intent: report_phone_dead
      target: Mein Handy geht nicht mehr an.
      english: My phone won’t turn on.
      responses:
        - target: Ist es nass geworden?
          meaning: Has it got wet?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nein.
              english: No.
        - target: Wahrscheinlich liegt es am Akku.
          meaning: It’s probably the battery.
    ask-repair-cost:
      intent: ask_repair_cost
      target: Was wird die Reparatur kosten?
      english: How much will the repair cost?
      responses:
        - target: Ungefähr hundertzwanzig.
          meaning: About a hundred and twenty.
        - target: Dazu muss ich es erst öffnen.
          meaning: I’ll have to open it first.
    ask-repair-ready:
      intent: ask_repair_ready
      target: Wann ist es fertig?
      english: When will it be ready?
      responses:
        - target: Heute um fünf.
          meaning: At five today.
        - target: Frühestens übermorgen.
          meaning: The day after tomorrow at the earliest.
