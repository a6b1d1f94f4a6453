note: >-
  Wait to be seated, and call the waiter with “Bakar mısınız?”. In a lokanta you point at cooked dishes
  on the counter, and many serve no alcohol. Ask the price of fish and of extras first; a tip of five
  to ten per cent in cash is usual.
sections:
  Arriving:
    how-many:
      speakerRole: staff
      target: Kaç kişisiniz?
      english: How many are you?
      responses:
        - target: İki kişiyiz.
          meaning: There are two of us.
        - target: Tek kişiyim.
          meaning: It’s just me.
    do-you-have-a:
      speakerRole: staff
      target: Rezervasyonunuz var mı?
      english: Do you have a booking?
      responses:
        - target: Var, saat sekize.
          meaning: Yes, for eight.
        - target: Yok, yer var mı?
          meaning: No, is there room?
    table-four:
      target: Dört kişilik masanız var mı?
      english: Have you a table for four?
      responses:
        - target: Böyle buyurun.
          meaning: This way, please.
        - target: On dakika bekleteceğim.
          meaning: There’s a ten-minute wait.
    book-tomorrow-evening:
      target: Yarın akşama yer ayırtmak istiyorum.
      english: I’d like to book for tomorrow evening.
      responses:
        - target: Saat kaça?
          meaning: For what time?
        - target: Yarın doluyuz.
          meaning: We’re full tomorrow.
    kitchen-open:
      target: Mutfak açık mı?
      english: Is the kitchen open?
      responses:
        - target: On bire kadar açık.
          meaning: It’s open until eleven.
        - target: Sadece çorba kaldı.
          meaning: There’s only soup left.
    move-window:
      target: Cam kenarına geçebilir miyiz?
      english: Could we move to the window?
      responses:
        - target: Tabii, geçin.
          meaning: Of course, go ahead.
        - target: O masa rezerve.
          meaning: That table’s booked.
    high-chair:
      target: Mama sandalyesi var mı?
      english: Is there a high chair?
      responses:
        - target: Şimdi getiriyorum.
          meaning: I’ll bring one now.
        - target: Maalesef yok.
          meaning: I’m afraid not.
  Ordering:
    excuse-call-waiter:
      target: Bakar mısınız?
      english: Excuse me! (to call a waiter)
      responses:
        - target: Buyurun efendim.
          meaning: Yes, how can I help?
        - target: Hemen geliyorum.
          meaning: I’ll be right there.
    english-menu:
      target: İngilizce menü var mı?
      english: Is there an English menu?
      responses:
        - target: Var, arka sayfada.
          meaning: Yes, on the back page.
        - target: Yok ama menümüz resimli.
          meaning: No, but our menu has pictures.
    have-you-decided:
      speakerRole: staff
      target: Karar verdiniz mi?
      english: Have you decided?
      responses:
        - target: Evet, bundan alayım.
          meaning: Yes, I’ll have this.
        - target: İki dakika daha.
          meaning: Two more minutes.
    what-recommend:
      target: Ne tavsiye edersiniz?
      english: What do you recommend?
      responses:
        - target: Kuzu şiş çok güzel.
          meaning: The lamb skewers are very good.
        - target: Et mi, balık mı?
          meaning: Meat or fish?
    whats-soup-day:
      target: Günün çorbası ne?
      english: What’s the soup of the day?
      responses:
        - target: Mercimek.
          meaning: Lentil.
        - target: Bugün tavuk suyu.
          meaning: Chicken broth today.
    may-see-dishes:
      target: Yemekleri görebilir miyim?
      english: May I see the dishes?
      responses:
        - target: Tezgâha buyurun.
          meaning: Come to the counter.
        - target: Hepsi sipariş üzerine yapılıyor.
          meaning: Everything’s made to order.
    whats-in-this:
      target: Bunun içinde ne var?
      english: What’s in this?
      responses:
        - target: Patlıcan ve kıyma.
          meaning: Aubergine and mince.
        - target: Pirinç ve soğan.
          meaning: Rice and onion.
    very-spicy:
      target: Çok acı mı?
      english: Is it very spicy?
      responses:
        - target: Biraz acı.
          meaning: It’s a little hot.
        - target: Acısız da yaparız.
          meaning: We can make it mild too.
    half-portion:
      target: Yarım porsiyon olur mu?
      english: Can I have a half portion?
      responses:
        - target: Olur, az vereyim.
          meaning: Yes, I’ll give you a small one.
        - target: Izgarada olmuyor.
          meaning: Not for grills.
    well-salad-share:
      target: Ortaya bir salata alalım.
      english: We’ll have a salad to share.
      responses:
        - target: Çoban mı, mevsim mi?
          meaning: Tomato and cucumber, or mixed leaves?
        - target: Salata ikramımız.
          meaning: The salad’s on us.
    what-comes-with:
      target: Yanında ne geliyor?
      english: What comes with it?
      responses:
        - target: Pilav ve biber.
          meaning: Rice and peppers.
        - target: Sadece ekmek.
          meaning: Just bread.
    no-onion:
      target: Soğan koymayın lütfen.
      english: No onion, please.
      responses:
        - target: Tamam, soğansız.
          meaning: OK, no onion.
        - target: İçinde var, ayıramayız.
          meaning: It’s mixed in; we can’t take it out.
    meat-well-done:
      target: Et iyi pişsin.
      english: I’d like the meat well done.
      responses:
        - target: Ustaya söylerim.
          meaning: I’ll tell the chef.
        - target: Biraz uzun sürer.
          meaning: It’ll take a bit longer.
    wrap-or-plate:
      speakerRole: staff
      target: Dürüm mü, porsiyon mu?
      english: In a wrap or on a plate?
      responses:
        - target: Dürüm olsun.
          meaning: A wrap.
        - target: Porsiyon, pilav üstü.
          meaning: A plate, over rice.
    what-drink:
      speakerRole: staff
      target: İçecek ne alırsınız?
      english: What would you like to drink?
      responses:
        - target: Bir ayran.
          meaning: An ayran, the salted yoghurt drink.
        - target: Sadece su.
          meaning: Just water.
    serve-alcohol:
      target: Alkol servisi var mı?
      english: Do you serve alcohol?
      responses:
        - target: Bira ve şarap var.
          meaning: We have beer and wine.
        - target: Burası alkolsüz.
          meaning: This place is alcohol-free.
    large-bottle-water:
      target: Büyük bir şişe su lütfen.
      english: A large bottle of water, please.
      responses:
        - target: Soğuk mu olsun?
          meaning: Chilled?
        - target: Sadece küçük var.
          meaning: We only have small ones.
  During the meal:
    these-house:
      target: Bunlar ikram mı?
      english: Are these on the house?
      responses:
        - target: Evet, bizden.
          meaning: Yes, they’re on us.
        - target: Hayır, ücretli.
          meaning: No, they’re charged.
    more-bread:
      target: Biraz daha ekmek alabilir miyiz?
      english: Could we have more bread?
      responses:
        - target: Hemen, sıcak sıcak getiriyorum.
          meaning: I’ll bring some now, nice and hot.
        - target: Lavaş olur mu?
          meaning: Is flatbread OK?
    didnt-order:
      target: Bunu biz söylemedik.
      english: We didn’t order this.
      responses:
        - target: Pardon, yan masanın.
          meaning: Sorry, it’s the next table’s.
        - target: Siz ne istemiştiniz?
          meaning: What did you ask for?
    our-order-hasnt-come:
      target: Siparişimiz gelmedi.
      english: Our order hasn’t come.
      responses:
        - target: Mutfağa soruyorum.
          meaning: I’ll ask the kitchen.
        - target: Şimdi çıkıyor.
          meaning: It’s coming out now.
    isnt-cooked-through:
      target: Bu tam pişmemiş.
      english: This isn’t cooked through.
      responses:
        - target: Hemen değiştirelim.
          meaning: We’ll change it at once.
        - target: Biraz daha pişirelim.
          meaning: We’ll cook it some more.
    bring-napkins:
      target: Peçete getirir misiniz?
      english: Would you bring some napkins?
      responses:
        - target: Islak mendil de vereyim.
          meaning: I’ll give you wet wipes too.
        - target: Şu kutuda var.
          meaning: They’re in that box.
    anything-else:
      speakerRole: staff
      target: Başka bir arzunuz?
      english: Anything else?
      responses:
        - target: Yok, teşekkürler.
          meaning: No, thanks.
        - target: Tatlılara bakalım.
          meaning: Let’s see the desserts.
    compliments-was-lovely:
      target: Elinize sağlık, çok güzeldi.
      english: My compliments, that was lovely.
      responses:
        - target: Afiyet olsun.
          meaning: Glad you enjoyed it.
        - target: Çay ikram edelim mi?
          meaning: May we offer you tea?
    pack-up-rest:
      target: Kalanı paket yapar mısınız?
      english: Would you pack up the rest?
      responses:
        - target: Hepsini mi?
          meaning: All of it?
        - target: Çıkarken veririm.
          meaning: I’ll hand it to you as you leave.
  Paying:
    the-bill-please:
      target: Hesap lütfen.
      english: The bill, please.
      responses:
        - target: Nakit mi, kart mı?
          meaning: Cash or card?
        - target: Kasadan alıyoruz.
          meaning: You pay at the till.
    service-included:
      target: Servis dahil mi?
      english: Is service included?
      responses:
        - target: Servis ücreti yok.
          meaning: There’s no service charge.
        - target: Hepsi fiyatın içinde.
          meaning: It’s all in the price.
    pay-separately:
      target: Ayrı ayrı ödeyebilir miyiz?
      english: Can we pay separately?
      responses:
        - target: İkiye böleyim mi?
          meaning: Shall I split it in two?
        - target: Siz ne yediniz?
          meaning: What did you have?
    theres-mistake-bill:
      target: Hesapta bir yanlışlık var.
      english: There’s a mistake on the bill.
      responses:
        - target: Beraber bakalım.
          meaning: Let’s look together.
        - target: Haklısınız, düzeltiyorum.
          meaning: You’re right, I’ll correct it.
    whats-charge:
      target: Bu ücret ne için?
      english: What’s this charge for?
      responses:
        - target: Mezeler için.
          meaning: For the meze.
        - target: Yanlış yazılmış.
          meaning: It was put down by mistake.
    put-tip-card:
      target: Bahşişi karttan çekebilir misiniz?
      english: Can you put the tip on the card?
      responses:
        - target: Ne kadar ekleyeyim?
          meaning: How much shall I add?
        - target: Bahşiş sadece nakit.
          meaning: Tips are cash only.
    may-receipt:
      target: Fişi alabilir miyim?
      english: May I have the receipt?
      responses:
        - target: Buyurun, fişiniz.
          meaning: Here’s your receipt.
        - target: Kasadan getireyim.
          meaning: I’ll fetch it from the till.
    where-wash-hands:
      target: Ellerimi nerede yıkayabilirim?
      english: Where can I wash my hands?
      responses:
        - target: Lavabo arkada.
          meaning: The washroom’s at the back.
        - target: Alt katta, solda.
          meaning: Downstairs on the left.
