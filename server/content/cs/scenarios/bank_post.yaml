note: >-
  Use a bank’s own cash machine and choose to be charged in crowns, without conversion. At an exchange office, ask how many crowns you will
  get before handing anything over, and never change money in the street. Larger post offices have a ticket machine for the queue.
sections:
  Cash:
    what-can-i-do:
      speakerRole: staff
      target: Co pro vás můžu udělat?
      english: What can I do for you?
      responses:
        - target: Potřebuji vyměnit peníze.
          meaning: I need to change some money.
        - target: Mám problém s kartou.
          meaning: I have a problem with my card.
    ask-cash-machine:
      intent: ask_cash_machine
      target: Kde je nejbližší bankomat?
      english: Where’s the nearest cash machine?
      responses:
        - target: U banky na náměstí.
          meaning: At the bank on the square.
        - target: Tady v obci žádný není.
          meaning: There isn’t one in this village.
    withdraw-cash:
      intent: withdraw_cash
      target: Chci si vybrat hotovost.
      english: I’d like to withdraw some cash.
      responses:
        - target: Kolik?
          meaning: How much?
          answers:
            - target: '{sum}.'
              english: '{sum}.'
              slots: {sum: large_sum}
            - target: Napíšu vám to.
              english: I’ll write it down for you.
        - target: Zahraniční kartou jen z bankomatu.
          meaning: With a foreign card, only from the cash machine.
    ask-smaller-notes:
      intent: ask_smaller_notes
      target: Rozměníte mi to na menší bankovky?
      english: Could you change this for smaller notes?
      responses:
        - target: Ano, dám vám stovky a dvoustovky.
          meaning: Yes, I’ll give you hundreds and two-hundreds.
        - target: Rozměňujeme jen klientům.
          meaning: We only do that for account holders.
    collect-money-transfer:
      intent: collect_money_transfer
      target: Jdu si vyzvednout zaslané peníze.
      english: I’m here to collect a money transfer.
      responses:
        - target: Potřebuji pas a číslo převodu.
          meaning: I need your passport and the transfer number.
        - target: Peníze ještě nedorazily.
          meaning: The money hasn’t arrived yet.
  Exchange:
    exchange-money:
      intent: exchange_money
      target: Chci si vyměnit peníze.
      english: I’d like to change some money.
      responses:
        - target: Jakou měnu máte?
          meaning: What currency do you have?
          answers:
            - target: Libry.
              english: Pounds.
            - target: Eura.
              english: Euros.
            - target: Americké dolary.
              english: US dollars.
        - target: Mince nebereme.
          meaning: We don’t take coins.
    ask-exchange-rate:
      intent: ask_exchange_rate
      target: Jaký máte kurz?
      english: What’s the exchange rate?
      responses:
        - target: Je na tabuli, ve sloupci nákup.
          meaning: It’s on the board, in the “we buy” column.
        - target: Vytisknu vám ho i s konečnou částkou.
          meaning: I’ll print it for you with the final amount.
    ask-bank-fee:
      intent: ask_bank_fee
      target: Platí se nějaký poplatek?
      english: Is there a fee?
      responses:
        - target: Ne, je to bez poplatku.
          meaning: No, there’s no fee.
        - target: Ano, sto korun.
          meaning: Yes, a hundred crowns.
    cancel-exchange:
      target: Chci tuhle směnu zrušit. Tady je doklad.
      english: I want to cancel this exchange. Here’s the receipt.
      responses:
        - target: Dobře, vraťte mi koruny.
          meaning: All right, give me back the crowns.
        - target: To jde jen do tří hodin od směny.
          meaning: That’s only possible within three hours of the exchange.
  Card problems:
    proof-of-identity:
      speakerRole: staff
      target: Máte doklad totožnosti?
      english: Do you have proof of identity?
      responses:
        - target: Tady je můj pas.
          meaning: Here’s my passport.
        - target: U sebe ne.
          meaning: Not on me.
    report-card-retained:
      intent: report_card_retained
      target: Bankomat mi nevrátil kartu.
      english: The cash machine has kept my card.
      responses:
        - target: Který bankomat to byl?
          meaning: Which machine was it?
          answers:
            - target: Ten tady venku.
              english: The one just outside.
            - target: Ukážu vám ho na mapě.
              english: I’ll show you on the map.
        - target: Vydat vám ji nemůžeme, zavolejte své bance.
          meaning: We can’t hand it back. Ring your bank.
    report-no-cash-dispensed:
      intent: report_no_cash_dispensed
      target: Bankomat mi nevydal peníze.
      english: The cash machine didn’t give me my money.
      responses:
        - target: Reklamujte to u své banky.
          meaning: Make a claim with your own bank.
        - target: Kdy to bylo?
          meaning: When was that?
          answers:
            - target: Před chvílí.
              english: A moment ago.
            - target: '{day} {time}.'
              english: '{day} {time}.'
              slots: {day: past_day, time: at_time=15:00}
    report-card-declined:
      intent: report_card_declined
      target: Nefunguje mi karta.
      english: My card isn’t working.
      responses:
        - target: Zkuste ji vložit a zadat PIN.
          meaning: Try inserting it and entering your PIN.
        - target: Asi ji zablokovala vaše banka.
          meaning: Your bank has probably blocked it.
    block-bank-card:
      intent: block_bank_card
      target: Potřebuji zablokovat kartu.
      english: I need to block my card.
      responses:
        - target: To musí udělat vaše banka.
          meaning: Your own bank has to do that.
        - target: Můžete si od nás zavolat.
          meaning: You can phone from here.
  Post:
    ordinary-or-registered:
      speakerRole: staff
      target: Obyčejně, nebo doporučeně?
      english: Ordinary or registered?
      responses:
        - target: Obyčejně.
          meaning: Ordinary.
        - target: Doporučeně.
          meaning: Registered.
    what-is-in-parcel:
      speakerRole: staff
      target: Co je v balíku?
      english: What’s in the parcel?
      responses:
        - target: Dárky a oblečení.
          meaning: Presents and clothes.
        - target: Sklo, je to křehké.
          meaning: Glass. It’s fragile.
    ask-post-office:
      intent: ask_post_office
      target: Kde je pošta?
      english: Where’s the post office?
      responses:
        - target: Hned vedle radnice.
          meaning: Right next to the town hall.
        - target: Dnes už má zavřeno.
          meaning: It’s closed for today.
    buy-stamps:
      intent: buy_stamps
      target: '{stamps} do zahraničí, prosím.'
      english: '{stamps} going abroad, please.'
      slots: {stamps: stamps}
      responses:
        - target: Do Evropy, nebo mimo Evropu?
          meaning: To Europe or outside Europe?
          answers:
            - target: Do Evropy.
              english: To Europe.
            - target: Mimo Evropu.
              english: Outside Europe.
        - target: Tady máte, schránka je venku.
          meaning: Here you are. The postbox is outside.
    send-parcel:
      intent: send_parcel
      target: Chci poslat tenhle balík {country}.
      english: I’d like to send this parcel {country}.
      slots: {country: to_country}
      responses:
        - target: Položte ho na váhu.
          meaning: Put it on the scales.
        - target: Mimo Evropskou unii je potřeba celní prohlášení.
          meaning: Outside the European Union it needs a customs declaration.
    ask-tracked-post:
      intent: ask_tracked_post
      target: Můžu to poslat se sledováním zásilky?
      english: Can I send it with tracking?
      responses:
        - target: Ano, číslo bude na podacím lístku.
          meaning: Yes, the number will be on the receipt.
        - target: Do téhle země to nejde.
          meaning: Not to that country.
    ask-delivery-time:
      intent: ask_delivery_time
      target: Za kolik dní to dojde?
      english: How many days will it take?
      responses:
        - target: Asi za pět pracovních dní.
          meaning: About five working days.
        - target: Může to trvat i tři týdny.
          meaning: It can take up to three weeks.
    ask-print-document:
      intent: ask_print_document
      target: Kde si můžu vytisknout dokument?
      english: Where can I print a document?
      responses:
        - target: V kopírovacím centru za rohem.
          meaning: At the copy shop round the corner.
        - target: Zkuste knihovnu.
          meaning: Try the library.
  Payments and refunds:
    ask-local-currency:
      intent: ask_local_currency
      target: Chci platit v korunách, prosím.
      english: Please charge me in crowns.
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: Měnu si vyberte na terminálu.
          meaning: Choose the currency on the card machine.
    report-wrong-change:
      intent: report_wrong_change
      target: Myslím, že jste mi vrátili špatně.
      english: I think the change is wrong.
      responses:
        - target: Promiňte, přepočítám to.
          meaning: Sorry, I’ll count it again.
        - target: Ukažte mi prosím účtenku.
          meaning: Please show me the receipt.
    report-double-charge:
      intent: report_double_charge
      target: Platba se mi z karty strhla dvakrát.
      english: My card has been charged twice.
      responses:
        - target: Jednu platbu vám vrátíme.
          meaning: We’ll refund one payment.
        - target: Obraťte se na svou banku.
          meaning: Contact your bank.
    ask-money-back:
      intent: ask_money_back
      target: Chtěl bych zpátky své peníze.
      feminineForm: Chtěla bych zpátky své peníze.
      english: I’d like my money back.
      responses:
        - target: Ukažte mi prosím účtenku.
          meaning: Please show me the receipt.
        - target: To bohužel nejde.
          meaning: I’m afraid that isn’t possible.
