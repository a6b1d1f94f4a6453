note: >-
  Few bank branches handle cash, so change money at an exchange office. At a cash machine, choose to be charged in euros. Have your passport
  with you for any transaction at a counter.
countryNotes:
  - countryCodes: [NL]
    text: >-
      Most cash machines are the yellow Geldmaat ones. There are no traditional post offices: look for a PostNL counter in a supermarket or
      bookshop. Postboxes are orange.
  - countryCodes: [BE]
    text: >-
      Many cash machines are at shared points marked “Cash”. The post is run by bpost, and postboxes are red.
sections:
  Cash:
    ask-cash-machine:
      intent: ask_cash_machine
      target: Waar is de dichtstbijzijnde geldautomaat?
      english: Where’s the nearest cash machine?
      responses:
        - target: Bij de supermarkt.
          meaning: At the supermarket.
        - target: In het station.
          meaning: In the station.
    exchange-money:
      intent: exchange_money
      target: Ik wil graag geld wisselen.
      english: I’d like to change some money.
      responses:
        - target: Welke valuta heeft u?
          meaning: Which currency do you have?
          answers:
            - target: Britse ponden.
              english: British pounds.
            - target: Amerikaanse dollars.
              english: US dollars.
            - target: Ik laat het u zien.
              english: I’ll show you.
        - target: Daarvoor moet u naar een wisselkantoor.
          meaning: You’ll need a bureau de change for that.
    ask-exchange-rate:
      intent: ask_exchange_rate
      target: Wat is de wisselkoers?
      english: What’s the exchange rate?
      responses:
        - target: Die staat op het scherm.
          meaning: It’s on the screen.
        - target: Ik reken het voor u uit.
          meaning: I’ll work it out for you.
    ask-bank-fee:
      intent: ask_bank_fee
      target: Zijn er kosten aan verbonden?
      english: Is there a fee?
      responses:
        - target: Ja, vijf euro.
          meaning: Yes, five euros.
        - target: Die zitten al in de koers.
          meaning: It’s already included in the rate.
    withdraw-cash:
      intent: withdraw_cash
      target: Ik wil graag geld opnemen.
      english: I’d like to withdraw some cash.
      responses:
        - target: Hoeveel?
          meaning: How much?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: cash_amount}
            - target: Ik schrijf het op.
              english: I’ll write it down.
        - target: Dat kan alleen bij de automaat.
          meaning: You can only do that at the machine.
    which-notes:
      speakerRole: staff
      target: In welke biljetten wilt u het?
      english: Which notes would you like it in?
      responses:
        - target: In kleine biljetten, graag.
          meaning: In small notes, please.
        - target: Dat maakt niet uit.
          meaning: I don’t mind.
    ask-smaller-notes:
      intent: ask_smaller_notes
      target: Kunt u dit wisselen in kleinere biljetten?
      english: Could you change this for smaller notes?
      responses:
        - target: Ja, natuurlijk.
          meaning: Yes, of course.
        - target: We hebben hier geen contant geld.
          meaning: We don’t hold cash here.
    collect-money-transfer:
      intent: collect_money_transfer
      target: Ik kom geld ophalen dat naar mij is overgemaakt.
      english: I’m here to collect a money transfer.
      responses:
        - target: Heeft u de code en uw paspoort?
          meaning: Do you have the code and your passport?
          answers:
            - target: Ja, alstublieft.
              english: Yes, here you are.
            - target: Nee, niet bij me.
              english: No, not with me.
        - target: Het is nog niet binnen.
          meaning: It hasn’t arrived yet.
  Card problems:
    report-card-retained:
      intent: report_card_retained
      target: De geldautomaat heeft mijn kaart ingeslikt.
      english: The cash machine has kept my card.
      responses:
        - target: Bel uw bank en laat de kaart blokkeren.
          meaning: Ring your bank and have the card blocked.
        - target: Wij kunnen de automaat niet openen.
          meaning: We can’t open the machine.
    report-no-cash-dispensed:
      intent: report_no_cash_dispensed
      target: De automaat heeft geen geld gegeven.
      english: The cash machine didn’t give me my money.
      responses:
        - target: Is het bedrag afgeschreven?
          meaning: Has the amount been debited?
          answers:
            - target: Ja.
              english: Yes.
            - target: Nee.
              english: No.
            - target: Dat weet ik niet.
              english: I don’t know.
        - target: Noteer de tijd en meld het bij uw bank.
          meaning: Note the time and report it to your bank.
    report-card-declined:
      intent: report_card_declined
      target: Mijn kaart doet het niet.
      english: My card isn’t working.
      responses:
        - target: Probeer het met uw pincode.
          meaning: Try it with your PIN.
        - target: Dit soort kaart accepteren we niet.
          meaning: We don’t accept this kind of card.
    block-bank-card:
      intent: block_bank_card
      target: Ik moet mijn kaart blokkeren.
      english: I need to block my card.
      responses:
        - target: Dat moet via uw eigen bank.
          meaning: That has to be done through your own bank.
        - target: U mag hier even bellen.
          meaning: You can make a call from here.
  Payments:
    ask-local-currency:
      intent: ask_local_currency
      target: Ik wil graag in euro’s betalen, zonder omrekening.
      english: Please charge me in euros, with no conversion.
      responses:
        - target: Kies dan euro op het scherm.
          meaning: Choose euros on the screen, then.
        - target: We rekenen altijd in euro’s af.
          meaning: We always charge in euros.
    report-wrong-change:
      intent: report_wrong_change
      target: Volgens mij klopt het wisselgeld niet.
      english: I think the change is wrong.
      responses:
        - target: Sorry, ik tel het even na.
          meaning: Sorry, I’ll count it again.
        - target: Hoeveel heeft u me gegeven?
          meaning: How much did you give me?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: euro_amount}
            - target: Het staat op de bon.
              english: It’s on the receipt.
    report-double-charge:
      intent: report_double_charge
      target: Het bedrag is twee keer van mijn kaart afgeschreven.
      english: My card has been charged twice.
      responses:
        - target: Kunt u dat laten zien?
          meaning: Can you show me?
          answers:
            - target: Ja, op mijn telefoon.
              english: Yes, on my phone.
            - target: Nee, nu niet.
              english: No, not right now.
        - target: We storten het terug.
          meaning: We’ll refund it.
    ask-money-back:
      intent: ask_money_back
      target: Ik wil graag mijn geld terug.
      english: I’d like my money back.
      responses:
        - target: Heeft u de bon nog?
          meaning: Do you still have the receipt?
          answers:
            - target: Ja, alstublieft, hier.
              english: Yes, here you are.
            - target: Nee.
              english: No.
        - target: We geven helaas geen geld terug.
          meaning: We don’t give refunds, I’m afraid.
    ask-company-invoice:
      intent: ask_company_invoice
      target: Mag ik een factuur op naam van mijn bedrijf?
      english: Could I have an invoice in my company’s name?
      responses:
        - target: Ja, wat zijn de bedrijfsgegevens?
          meaning: Yes, what are the company’s details?
          answers:
            - target: Ik schrijf ze op.
              english: I’ll write them down.
            - target: Ik mail ze u.
              english: I’ll email them to you.
        - target: Ik kan u alleen een bon geven.
          meaning: I can only give you a receipt.
  Post:
    ask-post-office:
      intent: ask_post_office
      target: Waar vind ik een postkantoor of postbalie?
      english: Where can I find a post office or postal counter?
      responses:
        - countryCodes: [BE]
          target: In de boekhandel zit een postpunt.
          meaning: There’s a postal counter in the bookshop.
        - target: Sorry, ik ben hier niet bekend.
          meaning: Sorry, I don’t know the area.
        - countryCodes: [NL]
          target: In de boekhandel zit een balie van PostNL.
          meaning: There’s a PostNL counter in the bookshop.
    buy-stamps:
      intent: buy_stamps
      target: '{stamps} voor het buitenland, graag.'
      english: '{stamps} for sending abroad, please.'
      slots: {stamps: stamp_count}
      responses:
        - target: Voor welk land?
          meaning: For which country?
          answers:
            - target: Voor {country}.
              english: For {country}.
              slots: {country: country}
            - target: Voor verschillende landen.
              english: For several countries.
        - target: Ze gaan alleen per vijf.
          meaning: They only come in fives.
    send-parcel:
      intent: send_parcel
      target: Ik wil dit pakket naar {country} sturen.
      english: I’d like to send this parcel to {country}.
      slots: {country: country}
      responses:
        - target: Zet het maar op de weegschaal.
          meaning: Put it on the scales.
        - target: U moet eerst online een label maken.
          meaning: You need to create a label online first.
    what-in-parcel:
      speakerRole: staff
      target: Wat zit er in het pakket?
      english: What’s in the parcel?
      responses:
        - target: Cadeautjes.
          meaning: Presents.
        - target: Kleding en boeken.
          meaning: Clothes and books.
    contents-value:
      speakerRole: staff
      target: Wat is de waarde van de inhoud?
      english: What’s the value of the contents?
      responses:
        - target: Ongeveer {amount}.
          meaning: About {amount}.
          slots: {amount: euro_amount}
        - target: Dat weet ik niet.
          meaning: I don’t know.
    ask-tracked-post:
      intent: ask_tracked_post
      target: Kan ik het met track-and-trace versturen?
      english: Can I send it with tracking?
      responses:
        - target: Ja, de code staat op uw bon.
          meaning: Yes, the code’s on your receipt.
        - target: Alleen als u het aangetekend verstuurt.
          meaning: Only if you send it by registered post.
    ask-delivery-time:
      intent: ask_delivery_time
      target: Hoeveel dagen is het onderweg?
      english: How many days will it take?
      responses:
        - target: Ongeveer vijf werkdagen.
          meaning: About five working days.
        - target: Dat hangt van de douane af.
          meaning: That depends on customs.
    which-postbox-slot:
      countryCodes: [NL]
      target: In welke gleuf moet post voor het buitenland?
      english: Which slot is for post going abroad?
      responses:
        - target: Bij overige postcodes.
          meaning: The one marked “overige postcodes”.
        - target: Geef maar hier.
          meaning: Just hand it to me.
    where-postbox:
      target: Waar is een brievenbus?
      english: Where’s a postbox?
      responses:
        - target: Hier voor de deur.
          meaning: Right outside.
        - target: Op de hoek van het plein.
          meaning: On the corner of the square.
    sell-boxes:
      target: Verkoopt u ook dozen?
      english: Do you sell boxes too?
      responses:
        - target: Ja, in drie maten.
          meaning: Yes, in three sizes.
        - target: Alleen enveloppen.
          meaning: Only envelopes.
    ask-print-document:
      intent: ask_print_document
      target: Waar kan ik een document printen?
      english: Where can I print a document?
      responses:
        - target: In de bibliotheek.
          meaning: At the library.
        - target: Mail het maar, dan print ik het.
          meaning: Email it and I’ll print it.
