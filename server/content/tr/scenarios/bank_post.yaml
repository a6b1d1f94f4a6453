note: >-
  Take a numbered ticket at a bank or at the post office, marked PTT, and bring your passport. An exchange office, “döviz bürosu”, is
  usually quicker than a bank; “alış” is the rate at which it buys your currency. Cash machines show their fee before you confirm, and
  choosing lira leaves the conversion to your own bank.
sections:
  Cash:
    take-a-number:
      speakerRole: staff
      target: Sıra numarası aldınız mı?
      english: Have you taken a queue number?
      responses:
        - target: Evet, buyurun.
          meaning: Yes, here it is.
        - target: Hayır, nereden alınıyor?
          meaning: No, where do I get one?
    ask-cash-machine:
      intent: ask_cash_machine
      target: En yakın bankamatik nerede?
      english: Where’s the nearest cash machine?
      responses:
        - target: Meydanda yan yana birkaç tane var.
          meaning: There are several in a row on the square.
        - target: Köyde yok, ilçeye gitmeniz lazım.
          meaning: There’s none in the village; you need to go into town.
    exchange-money:
      intent: exchange_money
      target: Döviz bozdurmak istiyorum.
      english: I’d like to change some money.
      responses:
        - target: Hangi para birimi?
          meaning: Which currency?
          answers:
            - target: Sterlin.
              english: Pounds.
            - target: Avro.
              english: Euros.
            - target: Dolar.
              english: Dollars.
        - target: Sadece müşterilerimize bozuyoruz.
          meaning: We only change money for our own customers.
    ask-exchange-rate:
      intent: ask_exchange_rate
      target: Kur ne kadar?
      english: What’s the exchange rate?
      responses:
        - target: Ekranda yazıyor, alış kuruna bakın.
          meaning: It’s on the screen; look at the buying rate.
        - target: Hesap makinesinde göstereyim.
          meaning: I’ll show you on the calculator.
    ask-bank-fee:
      intent: ask_bank_fee
      target: Komisyon var mı?
      english: Is there a fee?
      responses:
        - target: Yok, komisyon almıyoruz.
          meaning: No, we take no commission.
        - target: Yüz lira işlem ücreti var.
          meaning: There’s a transaction fee of a hundred lira.
    withdraw-cash:
      intent: withdraw_cash
      target: Para çekmek istiyorum.
      english: I’d like to withdraw some cash.
      responses:
        - target: Yabancı kartla sadece bankamatikten çekebilirsiniz.
          meaning: With a foreign card you can only use the cash machine.
        - target: Ne kadar çekeceksiniz?
          meaning: How much will you withdraw?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: lira_amount=2000}
            - target: En fazla ne kadar olur?
              english: What’s the maximum?
    ask-smaller-notes:
      intent: ask_smaller_notes
      target: Bunu daha küçük banknotlarla değiştirir misiniz?
      english: Could you change this for smaller notes?
      responses:
        - target: Ellilik olur mu?
          meaning: Will fifties do?
          answers:
            - target: Olur.
              english: That’s fine.
            - target: Birkaç yirmilik de olsun.
              english: A few twenties too, please.
        - target: Bozuk kalmadı.
          meaning: I’m out of small notes.
    collect-money-transfer:
      intent: collect_money_transfer
      target: Adıma gelen havaleyi almaya geldim.
      english: I’m here to collect a money transfer.
      responses:
        - target: Pasaportunuzu ve referans numarasını alayım.
          meaning: Let me have your passport and the reference number.
        - target: Para henüz sisteme düşmemiş.
          meaning: The money isn’t in the system yet.
  Card problems:
    may-i-see-passport:
      speakerRole: staff
      target: Pasaportunuzu görebilir miyim?
      english: May I see your passport?
      responses:
        - target: Tabii, buyurun.
          meaning: Of course, here it is.
        - target: Sadece fotokopisi yanımda.
          meaning: I only have a photocopy with me.
    report-card-retained:
      intent: report_card_retained
      target: Bankamatik kartımı yuttu.
      english: The cash machine has kept my card.
      responses:
        - target: Hangi bankamatik?
          meaning: Which machine?
          answers:
            - target: Dışarıdaki.
              english: The one outside.
            - target: '{place} yakınında.'
              english: Near {place}.
              slots: {place: landmark}
        - target: Kartı geri veremeyiz, kendi bankanızı arayın.
          meaning: We can’t return the card; ring your own bank.
    report-no-cash-dispensed:
      intent: report_no_cash_dispensed
      target: Bankamatik paramı vermedi.
      english: The cash machine didn’t give me my money.
      responses:
        - target: Hesabınızdan düştü mü?
          meaning: Has it left your account?
          answers:
            - target: Evet, bakın.
              english: Yes, look.
            - target: Emin değilim.
              english: I’m not sure.
        - target: Kendi bankanıza itiraz etmeniz gerekiyor.
          meaning: You need to dispute it with your own bank.
    report-card-declined:
      intent: report_card_declined
      target: Kartım çalışmıyor.
      english: My card isn’t working.
      responses:
        - target: Yurt dışı kullanımına kapalı olabilir.
          meaning: It may be blocked for use abroad.
        - target: Başka bir bankanın makinesini deneyin.
          meaning: Try another bank’s machine.
    block-bank-card:
      intent: block_bank_card
      target: Kartımı kapattırmam gerekiyor.
      english: I need to block my card.
      responses:
        - target: Bunu sadece kendi bankanız yapabilir.
          meaning: Only your own bank can do that.
        - target: Buradan arayabilirsiniz.
          meaning: You can ring from here.
  Payments:
    ask-local-currency:
      intent: ask_local_currency
      target: Türk lirası olarak çekin lütfen.
      english: Please charge me in Turkish lira.
      responses:
        - target: Tamam, lira olarak çekiyorum.
          meaning: All right, I’m charging it in lira.
        - target: Ekrandan lirayı seçin.
          meaning: Choose lira on the screen.
    report-double-charge:
      intent: report_double_charge
      target: Kartımdan iki kere çekilmiş.
      english: My card has been charged twice.
      responses:
        - target: Birini hemen iptal ediyorum.
          meaning: I’ll cancel one right away.
        - target: Bizde tek işlem görünüyor, bankanızı arayın.
          meaning: We only see one payment; call your bank.
    ask-money-back:
      intent: ask_money_back
      target: Paramı geri almak istiyorum.
      english: I’d like my money back.
      responses:
        - target: Fişiniz yanınızda mı?
          meaning: Do you have your receipt with you?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
        - target: Maalesef iade yapamıyoruz.
          meaning: I’m afraid we can’t give a refund.
    ask-company-invoice:
      intent: ask_company_invoice
      target: Şirketim adına fatura keser misiniz?
      english: Could I have an invoice in my company’s name?
      responses:
        - target: Tabii, şirket bilgilerini yazın.
          meaning: Of course, write down the company’s details.
        - target: Faturayı sonra göndeririz.
          meaning: We’ll send the invoice later.
  Post:
    ask-post-office:
      intent: ask_post_office
      target: Postane nerede?
      english: Where’s the post office?
      responses:
        - target: Ana caddede, sarı tabelalı bina.
          meaning: On the main street, the building with the yellow sign.
        - target: Yakında ama bugün kapalı.
          meaning: It’s nearby, but closed today.
    buy-stamps:
      intent: buy_stamps
      target: Yurt dışına kartpostal göndermek için {stamps} lütfen.
      english: '{stamps} for postcards abroad, please.'
      slots: {stamps: stamp_count}
      responses:
        - target: Hangi ülkeye?
          meaning: To which country?
          answers:
            - target: '{country}.'
              english: '{country}.'
              slots: {country: to_country}
            - target: Farklı ülkelere.
              english: To different countries.
        - target: Pul kalmadı, makineden geçireyim.
          meaning: We’re out of stamps; I’ll frank them.
    send-parcel:
      intent: send_parcel
      target: Bu koliyi {country} göndermek istiyorum.
      english: I’d like to send this parcel {country}.
      slots: {country: to_country}
      responses:
        - target: Kapatmadan önce içine bakmam lazım.
          meaning: I need to look inside before you seal it.
        - target: Teraziye koyun, gümrük formunu doldurun.
          meaning: Put it on the scales and fill in the customs form.
    whats-inside:
      speakerRole: staff
      target: İçinde ne var?
      english: What’s inside?
      responses:
        - target: Kıyafet ve hediyelik eşya.
          meaning: Clothes and souvenirs.
        - target: Sadece evrak.
          meaning: Only documents.
    standard-or-express:
      speakerRole: staff
      target: Normal mi gitsin, hızlı mı?
      english: Standard or express?
      responses:
        - target: En ucuzu olsun.
          meaning: The cheapest, please.
        - target: Hızlı olsun.
          meaning: Express, please.
    ask-tracked-post:
      intent: ask_tracked_post
      target: Takip numaralı gönderebilir miyim?
      english: Can I send it with tracking?
      responses:
        - target: Evet, numara fişte yazacak.
          meaning: Yes, the number will be on the receipt.
        - target: Bunun için taahhütlü göndermeniz lazım.
          meaning: For that you need to send it registered.
    ask-delivery-time:
      intent: ask_delivery_time
      target: Kaç günde ulaşır?
      english: How many days will it take?
      responses:
        - target: On gün kadar.
          meaning: About ten days.
        - target: Gümrüğe bağlı.
          meaning: It depends on customs.
    buy-box:
      target: Kutu ya da zarf satıyor musunuz?
      english: Do you sell boxes or envelopes?
      responses:
        - target: Var, boyunu seçin.
          meaning: Yes, choose the size.
        - target: Kırtasiyeden alabilirsiniz.
          meaning: You can get them at a stationer’s.
    ask-print-document:
      intent: ask_print_document
      target: Nerede çıktı alabilirim?
      english: Where can I print a document?
      responses:
        - target: Karşıdaki kırtasiyede.
          meaning: At the stationer’s opposite.
        - target: Bana gönderin, ben yazdırayım.
          meaning: Send it to me and I’ll print it.
