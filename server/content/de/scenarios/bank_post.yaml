note: >-
  Use a bank’s own cash machine and choose to be charged in the local currency. Many banks change money only for customers, so try an
  exchange office at a main station. Letter boxes are yellow, and a stamp is a “Briefmarke”.
countryNotes:
  - countryCodes: [DE]
    text: >-
      A cash machine is a Geldautomat. Many post counters are inside kiosks and stationers’ shops.
  - countryCodes: [AT]
    text: >-
      A cash machine is a Bankomat, and a tobacconist, a Trafik, often sells stamps.
  - countryCodes: [CH]
    text: >-
      The currency is the Swiss franc, and a cash machine is a Bancomat. Parcels abroad need a customs declaration, even to the EU.
sections:
  Money:
    which-notes:
      speakerRole: staff
      target: Wie hätten Sie es gern?
      english: How would you like the money?
      responses:
        - target: In kleinen Scheinen, bitte.
          meaning: In small notes, please.
        - target: Gemischt, bitte.
          meaning: A mixture, please.
    show-id:
      speakerRole: staff
      target: Können Sie sich ausweisen?
      english: Do you have any ID?
      responses:
        - target: Hier ist mein Reisepass.
          meaning: Here’s my passport.
        - target: Reicht der Führerschein?
          meaning: Will a driving licence do?
    ask-cash-machine:
      intent: ask_cash_machine
      target: Wo ist der nächste Geldautomat?
      english: Where’s the nearest cash machine?
      responses:
        - target: Im Vorraum der Bank gegenüber.
          meaning: In the lobby of the bank opposite.
        - target: Erst im nächsten Ort.
          meaning: Not until the next town.
    exchange-money:
      intent: exchange_money
      target: Ich möchte Geld wechseln.
      english: I’d like to change some money.
      responses:
        - target: Welche Währung haben Sie?
          meaning: Which currency do you have?
          answers:
            - target: Britische Pfund.
              english: British pounds.
            - target: Amerikanische Dollar.
              english: US dollars.
            - target: Diese hier.
              english: This one.
        - target: Das machen wir nur für unsere Kunden.
          meaning: We only do that for our customers.
    ask-exchange-rate:
      intent: ask_exchange_rate
      target: Wie ist der Wechselkurs?
      english: What’s the exchange rate?
      responses:
        - target: Der steht hier auf der Tafel.
          meaning: It’s here on the board.
        - target: Ich rechne es Ihnen aus.
          meaning: I’ll work it out for you.
    ask-bank-fee:
      intent: ask_bank_fee
      target: Fällt dafür eine Gebühr an?
      english: Is there a fee?
      responses:
        - target: Ja, drei Prozent.
          meaning: Yes, three per cent.
        - target: Nein, die ist im Kurs enthalten.
          meaning: No, it’s included in the rate.
    withdraw-cash:
      intent: withdraw_cash
      target: Ich möchte Bargeld abheben.
      english: I’d like to withdraw some cash.
      responses:
        - target: Mit ausländischen Karten nur am Automaten.
          meaning: With foreign cards, only at the machine.
        - target: Gern, Ihre Karte und den Ausweis, bitte.
          meaning: Certainly; your card and ID, please.
    ask-smaller-notes:
      intent: ask_smaller_notes
      target: Könnten Sie mir das in kleinere Scheine wechseln?
      english: Could you change this for smaller notes?
      responses:
        - target: Sind Zwanziger in Ordnung?
          meaning: Are twenties all right?
          answers:
            - target: Ja, bitte.
              english: Yes, please.
            - target: Lieber Zehner.
              english: I’d prefer tens.
        - target: Wir haben hier kein Bargeld.
          meaning: We don’t hold cash here.
    collect-money-transfer:
      intent: collect_money_transfer
      target: Ich möchte Geld abholen, das mir geschickt wurde.
      english: I’m here to collect a money transfer.
      responses:
        - target: Ich brauche die Auftragsnummer und Ihren Pass.
          meaning: I need the transfer number and your passport.
        - target: Das Geld ist noch nicht da.
          meaning: The money hasn’t arrived yet.
  Card problems:
    report-card-retained:
      intent: report_card_retained
      target: Der Geldautomat hat meine Karte eingezogen.
      english: The cash machine has kept my card.
      responses:
        - target: Wann war das?
          meaning: When was that?
          answers:
            - target: Gerade eben.
              english: Just now.
            - target: '{day} gegen {time}.'
              english: '{day} at about {time}.'
              slots: {day: past_day, time: clock}
        - target: Wir dürfen sie nicht herausgeben, rufen Sie Ihre Bank an.
          meaning: We aren’t allowed to hand it back; ring your bank.
    report-no-cash-dispensed:
      intent: report_no_cash_dispensed
      target: Der Geldautomat hat kein Geld ausgegeben.
      english: The cash machine didn’t give me my money.
      responses:
        - target: Wurde der Betrag abgebucht?
          meaning: Has the amount been debited?
          answers:
            - target: Ja.
              english: Yes.
            - target: Das weiß ich nicht.
              english: I don’t know.
        - target: Das müssen Sie bei Ihrer Bank reklamieren.
          meaning: You have to raise that with your own bank.
    report-card-declined:
      intent: report_card_declined
      target: Meine Karte funktioniert nicht.
      english: My card isn’t working.
      responses:
        - target: Vielleicht ist sie fürs Ausland gesperrt.
          meaning: Perhaps it’s blocked for use abroad.
        - target: Versuchen Sie es am anderen Automaten.
          meaning: Try the other machine.
    block-bank-card:
      intent: block_bank_card
      target: Ich muss meine Karte sperren lassen.
      english: I need to block my card.
      responses:
        - target: Das kann nur Ihre eigene Bank.
          meaning: Only your own bank can do that.
        - target: Sie können hier telefonieren.
          meaning: You can phone from here.
  Payments and refunds:
    ask-local-currency:
      intent: ask_local_currency
      target: Bitte rechnen Sie in der Landeswährung ab.
      english: Please charge me in the local currency.
      responses:
        - target: Ja, mache ich.
          meaning: Yes, I will.
        - target: Das wählen Sie selbst am Gerät.
          meaning: You choose that yourself on the machine.
    report-wrong-change:
      intent: report_wrong_change
      target: Ich glaube, das Wechselgeld stimmt nicht.
      english: I think the change is wrong.
      responses:
        - target: Ich zähle noch einmal nach.
          meaning: I’ll count it again.
        - target: Sie haben recht, entschuldigen Sie.
          meaning: You’re right, I apologise.
    report-double-charge:
      intent: report_double_charge
      target: Meine Karte wurde doppelt belastet.
      english: My card has been charged twice.
      responses:
        - target: Wir erstatten Ihnen den zweiten Betrag.
          meaning: We’ll refund the second amount.
        - target: Ich sehe nur eine Zahlung. Bitte fragen Sie Ihre Bank.
          meaning: I can only see one payment. Please ask your bank.
    ask-money-back:
      intent: ask_money_back
      target: Ich hätte gern mein Geld zurück.
      english: I’d like my money back.
      responses:
        - target: Haben Sie den Beleg noch?
          meaning: Do you still have the receipt?
          answers:
            - target: Ja, hier bitte.
              english: Yes, here you are.
            - target: Nein, leider nicht.
              english: No, I’m afraid not.
        - target: Ich kann Ihnen nur einen Gutschein geben.
          meaning: I can only give you a voucher.
    ask-company-invoice:
      intent: ask_company_invoice
      target: Könnte ich eine Rechnung auf meine Firma bekommen?
      english: Could I have an invoice in my company’s name?
      responses:
        - target: Gern. Wie lauten Name und Adresse der Firma?
          meaning: Certainly. What’s the company’s name and address?
          answers:
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
            - target: Ich zeige es Ihnen auf dem Handy.
              english: I’ll show you on my phone.
        - target: Die schicken wir Ihnen per E-Mail.
          meaning: We’ll send it to you by email.
  Post:
    parcel-contents:
      speakerRole: staff
      target: Was ist in dem Paket?
      english: What’s in the parcel?
      responses:
        - target: Kleidung und Geschenke.
          meaning: Clothes and presents.
        - target: Nur Bücher.
          meaning: Only books.
    ask-post-office:
      intent: ask_post_office
      target: Wo ist die Post?
      english: Where’s the post office?
      responses:
        - target: Am Marktplatz.
          meaning: On the market square.
        - target: Im Kiosk dort ist ein Postschalter.
          meaning: There’s a post counter in that kiosk.
    buy-stamps:
      intent: buy_stamps
      target: '{stamps} ins Ausland, bitte.'
      english: '{stamps} going abroad, please.'
      slots: {stamps: stamp_count}
      responses:
        - target: In welches Land?
          meaning: To which country?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: to_country}
            - target: Ich schreibe es Ihnen auf.
              english: I’ll write it down for you.
        - target: Bitte schön, der Briefkasten ist draußen.
          meaning: Here you are; the letter box is outside.
    send-parcel:
      intent: send_parcel
      target: Ich möchte dieses Paket {country} schicken.
      english: I’d like to send this parcel {country}.
      slots: {country: to_country}
      responses:
        - target: Stellen Sie es bitte auf die Waage.
          meaning: Put it on the scales, please.
        - target: Dafür brauchen Sie eine Zollerklärung.
          meaning: You need a customs declaration for that.
    ask-tracked-post:
      intent: ask_tracked_post
      target: Geht das mit Sendungsverfolgung?
      english: Can I send it with tracking?
      responses:
        - target: Ja, die Nummer steht auf dem Beleg.
          meaning: Yes, the number’s on the receipt.
        - target: Nur als Einschreiben.
          meaning: Only as registered post.
    ask-delivery-time:
      intent: ask_delivery_time
      target: Wie viele Tage dauert das?
      english: How many days will it take?
      responses:
        - target: Etwa fünf Werktage.
          meaning: About five working days.
        - target: Das hängt vom Zoll ab.
          meaning: That depends on customs.
    buy-box:
      target: Verkaufen Sie Kartons und Klebeband?
      english: Do you sell boxes and tape?
      responses:
        - target: Ja, dort im Regal.
          meaning: Yes, on the shelf there.
        - target: Nur Umschläge.
          meaning: Only envelopes.
    ask-print-document:
      intent: ask_print_document
      target: Wo kann ich etwas ausdrucken?
      english: Where can I print a document?
      responses:
        - target: Im Copyshop um die Ecke.
          meaning: At the copy shop round the corner.
        - target: Fragen Sie in der Bibliothek.
          meaning: Ask at the library.
