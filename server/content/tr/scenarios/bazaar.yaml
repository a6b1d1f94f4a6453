note: >-
  Bargain with good humour for carpets, leather and souvenirs, but not for marked food. Accepting tea commits you to nothing, though naming
  a price that is accepted does. Check the currency and the weight that a price refers to, and do not buy antiquities, which cannot be
  exported.
sections:
  Browsing:
    come-what-after:
      speakerRole: staff
      target: Buyurun, neye bakmıştınız?
      english: Come in, what are you after?
      responses:
        - target: Hediyelik arıyorum.
          meaning: I’m looking for gifts.
        - target: Sadece geziyorum.
          meaning: I’m just browsing.
    tea-with-us:
      speakerRole: staff
      target: Bir çayımızı için.
      english: Have a tea with us.
      responses:
        - target: Olur, teşekkürler.
          meaning: All right, thanks.
        - target: Vaktim yok, sağ olun.
          meaning: I’ve no time, thanks.
    get-one-down:
      target: Şunu indirir misiniz?
      english: Would you get that one down?
      responses:
        - target: Mavi olanı mı?
          meaning: The blue one?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, öbürü.
              english: No, the other one.
        - target: Aynısı burada var.
          meaning: There’s the same one here.
    is-it-handmade:
      isKeyPhrase: true
      isWidgetEligible: true
      target: El yapımı mı?
      english: Is it handmade?
      responses:
        - target: Tamamen el işi.
          meaning: Entirely by hand.
        - target: Bu fabrika işi.
          meaning: This one’s factory-made.
    come-another-colour:
      target: Başka rengi var mı?
      english: Does it come in another colour?
      responses:
        - target: Kırmızı ve yeşil var.
          meaning: There’s red and green.
        - target: Yok, bu sonuncusu.
          meaning: No, this is the last one.
    real-leather:
      target: Gerçek deri mi?
      english: Is it real leather?
      responses:
        - target: Kuzu derisi.
          meaning: It’s lambskin.
        - target: Hayır, suni.
          meaning: No, imitation.
    carpet-wool:
      target: Bu halı yün mü?
      english: Is this carpet wool?
      responses:
        - target: Saf yün.
          meaning: Pure wool.
        - target: Pamuk karışık.
          meaning: It’s a cotton mix.
    may-try:
      target: Bunu deneyebilir miyim?
      english: May I try it on?
      responses:
        - target: Ayna şurada.
          meaning: The mirror’s there.
        - target: Kaç beden?
          meaning: What size?
          answers:
            - target: '{size}.'
              english: '{size}.'
              slots: {size: clothing_size}
            - target: Emin değilim.
              english: I’m not sure.
    how-many-lira-kilo:
      answerInput: price
      target: Kilosu kaç lira?
      english: How many lira a kilo?
      responses:
        - target: Seksen lira.
          meaning: Eighty lira.
        - target: Yüz gramı iki yüz.
          meaning: Two hundred for a hundred grams.
    may-pick-them-myself:
      target: Kendim seçebilir miyim?
      english: May I pick them myself?
      responses:
        - target: Buyurun, poşet.
          meaning: Here’s a bag.
        - target: Seçmece yok.
          meaning: No picking.
  Bargaining:
    price-lira-or-euros:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Fiyat lira mı, avro mu?
      english: Is the price in lira or euros?
      responses:
        - target: Lira tabii.
          meaning: Lira, of course.
        - target: Avro, lira da olur.
          meaning: Euros, but lira are fine.
    thats-too-expensive:
      isKeyPhrase: true
      target: Çok pahalı.
      english: That’s too expensive.
      responses:
        - target: Ama kalitesi başka.
          meaning: But the quality’s different.
        - target: Daha ucuzu da var.
          meaning: There’s a cheaper one too.
    what-offer:
      speakerRole: staff
      target: Siz ne verirsiniz?
      english: What would you offer?
      responses:
        - target: '{amount} veririm.'
          meaning: I’ll give {amount}.
          slots: {amount: lira_amount=500}
        - target: Önce siz söyleyin.
          meaning: You say first.
    whats-best-price:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: En son kaça olur?
      english: What’s your best price?
      responses:
        - target: Size sekiz yüz.
          meaning: Eight hundred for you.
        - target: Fiyatlar sabit.
          meaning: Prices are fixed.
    discount-if-take-two:
      answerInput: price
      target: İki tane alırsam indirim olur mu?
      english: Is there a discount if I take two?
      responses:
        - target: İkisi bin olsun.
          meaning: Call it a thousand for both.
        - target: Kurtarmaz.
          meaning: I’d make a loss.
    what-if-pay-cash:
      answerInput: price
      target: Nakit ödersem kaça olur?
      english: How much if I pay cash?
      responses:
        - target: Yüzde on düşerim.
          meaning: I’ll knock off ten per cent.
        - target: Fiyat aynı.
          meaning: It’s the same price.
    look-round-come-back:
      target: Biraz dolaşıp geleyim.
      english: I’ll look round and come back.
      responses:
        - target: Kartımı alın.
          meaning: Take my card.
        - target: Durun, anlaşalım.
          meaning: Wait, let’s do a deal.
  Buying:
    its-deal-take:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Anlaştık, alıyorum.
      english: It’s a deal, I’ll take it.
      responses:
        - target: Hayırlı olsun.
          meaning: May it serve you well.
        - target: Güle güle kullanın.
          meaning: Enjoy using it.
    first-sale-day:
      speakerRole: staff
      target: Siftah sizden olsun.
      english: Be my first sale of the day.
      responses:
        - target: Peki, bereketli olsun.
          meaning: All right, may it bring you plenty.
        - target: Belki sonra.
          meaning: Maybe later.
    wrap-well:
      target: İyice sarar mısınız?
      english: Would you wrap it well?
      responses:
        - target: Kutuya koyarım.
          meaning: I’ll box it.
        - target: Uçakla mı gidecek?
          meaning: Is it going by plane?
          answers:
            - target: Evet, bavulda.
              english: Yes, in my suitcase.
            - target: Hayır, elimde taşıyacağım.
              english: No, I’ll carry it by hand.
    ship-abroad:
      target: Yurt dışına gönderiyor musunuz?
      english: Do you ship abroad?
      responses:
        - target: Evet, sigortalı.
          meaning: Yes, insured.
        - target: Kargo size ait.
          meaning: You pay the shipping.
    need-document-customs:
      target: Gümrük için belge gerekir mi?
      english: Do I need a document for customs?
      responses:
        - target: Yeni ürün, fatura yeter.
          meaning: It’s new; the invoice is enough.
        - target: Eskiyse müze izni lazım.
          meaning: If it’s old, you need a museum permit.
