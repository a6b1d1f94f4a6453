note: >-
  Wait to be seated, and call the waiter with “Bakar mısınız?”. In a lokanta you point at cooked dishes on the counter, and many serve no
  alcohol. Ask the price of fish and of extras first; a tip of five to ten per cent in cash is usual.
sections:
  Arriving:
    how-many:
      speakerRole: staff
      target: Kaç kişisiniz?
      english: How many are you?
      responses:
        - target: '{count} kişiyiz.'
          meaning: There are {count} of us.
          slots: {count: party_size}
        - target: Tek kişiyim.
          meaning: It’s just me.
    do-you-have-a:
      speakerRole: staff
      target: Rezervasyonunuz var mı?
      english: Do you have a booking?
      responses:
        - target: Var, {time}.
          meaning: Yes, {time}.
          slots: {time: at_time}
        - target: Yok, yer var mı?
          meaning: No, is there room?
    table-four:
      intent: ask_table
      target: '{count} kişilik masanız var mı?'
      english: Have you a table for {count}?
      slots: {count: count=4}
      responses:
        - target: Böyle buyurun.
          meaning: This way, please.
        - target: On dakika bekleteceğim.
          meaning: There’s a ten-minute wait.
    book-table:
      intent: book_table
      target: '{day} {time} {count} kişilik yer ayırtmak istiyorum.'
      english: I’d like to book a table for {count} {day} {time}.
      slots: {day: day, time: at_time, count: count}
      responses:
        - target: Kimin adına?
          meaning: In what name?
          answers:
            - target: '{name} adına.'
              english: In the name of {name}.
              slots: {name: surname}
            - target: Yazayım.
              english: I’ll write it down.
        - target: O saatte doluyuz.
          meaning: We’re full at that time.
    book-tomorrow-evening:
      target: Yarın akşama yer ayırtmak istiyorum.
      english: I’d like to book for tomorrow evening.
      responses:
        - target: Saat kaça?
          meaning: For what time?
          answers:
            - target: Saat yediye.
              english: For seven.
            - target: Saat sekize.
              english: For eight.
            - target: Saat dokuza.
              english: For nine.
        - target: Yarın doluyuz.
          meaning: We’re full tomorrow.
    kitchen-open:
      intent: ask_kitchen_open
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
      intent: ask_high_chair
      target: Mama sandalyesi var mı?
      english: Is there a high chair?
      responses:
        - target: Şimdi getiriyorum.
          meaning: I’ll bring one now.
        - target: Maalesef yok.
          meaning: I’m afraid not.
    state-table-booking:
      intent: state_table_booking
      target: '{name} adına masa ayırtmıştım.'
      english: I’ve booked a table in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Masanız hazır, buyurun.
          meaning: Your table is ready; this way.
        - target: Kaydınızı bulamadım ama yerimiz var.
          meaning: I can’t find the booking, but we have room.
    ask-sit-outside:
      intent: ask_sit_outside
      target: Dışarıda bir masaya geçebilir miyiz?
      english: Can we take a table outside?
      responses:
        - target: Tabii, istediğiniz yere oturun.
          meaning: Of course, sit wherever you like.
        - target: Dışarıda yer kalmadı.
          meaning: There’s no room left outside.
    ask-wheelchair-table:
      intent: ask_wheelchair_table
      target: Tekerlekli sandalyenin sığacağı bir masanız var mı?
      english: Do you have a table with room for a wheelchair?
      responses:
        - target: Var, şu sandalyeyi kaldırayım.
          meaning: Yes, I’ll take that chair away.
        - target: İçeride basamak var, bahçeye alalım.
          meaning: There are steps inside; we’ll seat you in the garden.
    state-dining-alone:
      intent: state_dining_alone
      target: Tek kişiyim.
      english: It’s just me.
      responses:
        - target: İstediğiniz yere oturabilirsiniz.
          meaning: You can sit wherever you like.
        - target: Sizi şu küçük masaya alayım.
          meaning: Let me put you at that small table.
  The menu:
    ask-menu:
      intent: ask_menu
      target: Menüyü alabilir miyiz?
      english: Could we have the menu, please?
      responses:
        - target: Buyurun efendim.
          meaning: Here you are.
        - target: Menü yok, yemekler tezgâhta.
          meaning: There’s no menu; the dishes are on the counter.
    excuse-call-waiter:
      target: Bakar mısınız?
      english: Excuse me! (to call a waiter)
      responses:
        - target: Buyurun efendim.
          meaning: Yes, how can I help?
          answers:
            - target: Sipariş vermek istiyoruz.
              english: We’d like to order.
            - target: Hesap lütfen.
              english: The bill, please.
        - target: Hemen geliyorum.
          meaning: I’ll be right there.
    english-menu:
      intent: ask_english_menu
      target: İngilizce menü var mı?
      english: Is there an English menu?
      responses:
        - target: Var, arka sayfada.
          meaning: Yes, on the back page.
        - target: Yok ama menümüz resimli.
          meaning: No, but our menu has pictures.
    what-recommend:
      intent: ask_recommendation
      target: Ne tavsiye edersiniz?
      english: What do you recommend?
      responses:
        - target: Kuzu şiş çok güzel.
          meaning: The lamb skewers are very good.
        - target: Et mi, balık mı?
          meaning: Meat or fish?
          answers:
            - target: Et.
              english: Meat.
            - target: Balık.
              english: Fish.
            - target: Sebze yemeği.
              english: A vegetable dish.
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
      intent: ask_dish_spicy
      target: Çok acı mı?
      english: Is it very spicy?
      responses:
        - target: Biraz acı.
          meaning: It’s a little hot.
        - target: Acısız da yaparız.
          meaning: We can make it mild too.
    what-comes-with:
      target: Yanında ne geliyor?
      english: What comes with it?
      responses:
        - target: Pilav ve biber.
          meaning: Rice and peppers.
        - target: Sadece ekmek.
          meaning: Just bread.
    serve-alcohol:
      target: Alkol servisi var mı?
      english: Do you serve alcohol?
      responses:
        - target: Bira ve şarap var.
          meaning: We have beer and wine.
        - target: Burası alkolsüz.
          meaning: This place is alcohol-free.
    ask-set-menu:
      intent: ask_set_menu
      target: Fiks menünüz var mı?
      english: Is there a set menu?
      responses:
        - target: Var, çorba, ana yemek ve tatlı.
          meaning: 'Yes: soup, a main course and dessert.'
        - target: Yok, sadece alakart.
          meaning: No, only à la carte.
    ask-more-time-to-order:
      intent: ask_more_time_to_order
      target: Birkaç dakikaya daha ihtiyacımız var.
      english: We need a few more minutes.
      responses:
        - target: Tabii, acele etmeyin.
          meaning: Of course, take your time.
        - target: Bu arada içecek alır mısınız?
          meaning: Would you like a drink in the meantime?
          answers:
            - target: Su lütfen.
              english: Water, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
  Ordering:
    have-you-decided:
      speakerRole: staff
      target: Karar verdiniz mi?
      english: Have you decided?
      responses:
        - target: Evet, bundan alayım.
          meaning: Yes, I’ll have this.
        - target: İki dakika daha.
          meaning: Two more minutes.
        - target: Evet, {dish} alayım.
          meaning: Yes, I’ll have the {dish}.
          slots: {dish: dish}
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
          answers:
            - target: Çoban salata.
              english: Tomato and cucumber.
            - target: Mevsim salata.
              english: Mixed leaves.
        - target: Salata ikramımız.
          meaning: The salad’s on us.
    no-onion:
      intent: order_without_food
      target: '{food} koymayın lütfen.'
      english: No {food}, please.
      slots: {food: food=onion}
      responses:
        - target: Tamam, koymayız.
          meaning: OK, we’ll leave it out.
        - target: İçinde var, ayıramayız.
          meaning: It’s mixed in; we can’t take it out.
    meat-well-done:
      intent: order_meat_well_done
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
    large-bottle-water:
      intent: order_bottled_water
      target: Büyük bir şişe su lütfen.
      english: A large bottle of still water, please.
      responses:
        - target: Soğuk mu olsun?
          meaning: Chilled?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, soğuk olmasın.
              english: No, not chilled.
        - target: Sadece küçük var.
          meaning: We only have small ones.
    order-dish:
      intent: order_dish
      target: '{dish} lütfen.'
      english: The {dish}, please.
      slots: {dish: dish}
      responses:
        - target: Tabii, başka bir şey?
          meaning: Certainly. Anything else?
          answers:
            - target: Şimdilik bu kadar.
              english: That’s all for now.
            - target: Bir de su lütfen.
              english: And a water, please.
        - target: Maalesef bugün yok.
          meaning: I’m afraid there’s none today.
    order-meat-medium-rare:
      intent: order_meat_medium_rare
      target: Et orta az pişmiş olsun lütfen.
      english: I’d like the meat medium rare, please.
      responses:
        - target: Tamam, içi pembe kalır.
          meaning: OK, it’ll be pink inside.
        - target: Bunu sadece iyi pişmiş yapıyoruz.
          meaning: We only do this one well done.
    ask-plain-child-dish:
      intent: ask_plain_child_dish
      target: Çocuğum için sade, baharatsız bir şey yapabilir misiniz?
      english: Could you make something plain, with no spices, for my child?
      responses:
        - target: Pilav mı olsun, makarna mı?
          meaning: Rice or pasta?
          answers:
            - target: Pilav.
              english: Rice.
            - target: Makarna.
              english: Pasta.
        - target: Izgara tavuk yapabiliriz.
          meaning: We can do grilled chicken.
    order-to-share:
      intent: order_to_share
      target: Bunu ortaya alalım, paylaşacağız.
      english: We’d like to share this.
      responses:
        - target: Servis tabağı getiriyorum.
          meaning: I’ll bring extra plates.
        - target: Porsiyon küçük, yetmeyebilir.
          meaning: The portion is small; it may not be enough.
  Special requests:
    ask-sauce-on-side:
      intent: ask_sauce_on_side
      target: Sosu ayrı getirir misiniz?
      english: Could I have the sauce on the side?
      responses:
        - target: Tabii, ayrı getiririm.
          meaning: Of course, I’ll bring it separately.
        - target: Maalesef sosuyla birlikte pişiyor.
          meaning: I’m afraid it’s cooked in its sauce.
    ask-little-salt:
      intent: ask_little_salt
      target: Çok az tuzlu olsun lütfen.
      english: With very little salt, please.
      responses:
        - target: Tamam, ustaya söylerim.
          meaning: All right, I’ll tell the chef.
        - target: Bu yemek hazır, tuzu içinde.
          meaning: This dish is already made, with the salt in it.
    ask-move-chair:
      intent: ask_move_chair
      target: Bu sandalyeyi kaldırır mısınız lütfen?
      english: Could you take this chair away, please?
      responses:
        - target: Hemen alıyorum.
          meaning: I’ll take it right away.
        - target: Şu masada daha rahat edersiniz.
          meaning: You’ll be more comfortable at that table.
    ask-dog-water:
      intent: ask_dog_water
      target: Köpeğime biraz su verebilir misiniz?
      english: Could my dog have some water?
      responses:
        - target: Tabii, hemen getiriyorum.
          meaning: Of course, I’ll bring some right away.
        - target: Kapının önünde su kabı var.
          meaning: There’s a water bowl outside the door.
    order-plain-pasta:
      intent: order_plain_pasta
      target: Sade makarna ya da sade pilav lütfen, sossuz olsun.
      english: Plain pasta or rice, with no sauce, please.
      responses:
        - target: Tabii, sade hazırlatırım.
          meaning: Of course, I’ll have it made plain.
        - target: Makarna yok ama tereyağlı pilav var.
          meaning: There’s no pasta, but there’s buttered rice.
    ask-salad-instead:
      intent: ask_salad_instead
      target: Garnitür yerine salata alabilir miyim?
      english: Could I have salad instead of the side dish?
      responses:
        - target: Tabii, salatayla getiririm.
          meaning: Of course, I’ll bring it with salad.
        - target: Salata ayrıca ücretli.
          meaning: The salad costs extra.
    ask-contains-sugar:
      intent: ask_contains_sugar
      target: Bunun içinde şeker var mı?
      english: Is there sugar in this?
      responses:
        - target: Evet, şeker var.
          meaning: Yes, it has sugar in it.
        - target: Şeker yok ama pekmez var.
          meaning: It has no sugar, but it has grape molasses.
        - target: Hayır, şeker koymuyoruz.
          meaning: No, we don’t add sugar.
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
      intent: ask_more_bread
      target: Biraz daha ekmek alabilir miyiz?
      english: Could we have more bread?
      responses:
        - target: Hemen, sıcak sıcak getiriyorum.
          meaning: I’ll bring some now, nice and hot.
        - target: Lavaş olur mu?
          meaning: Is flatbread OK?
          answers:
            - target: Olur.
              english: That’s fine.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    didnt-order:
      intent: report_wrong_order
      target: Bunu biz söylemedik.
      english: We didn’t order this.
      responses:
        - target: Pardon, yan masanın.
          meaning: Sorry, it’s the next table’s.
        - target: Siz ne istemiştiniz?
          meaning: What did you ask for?
          answers:
            - target: '{dish} istemiştik.'
              english: We asked for the {dish}.
              slots: {dish: dish}
            - target: Menüde göstereyim.
              english: I’ll show you on the menu.
    our-order-hasnt-come:
      intent: report_food_waiting
      target: Siparişimiz gelmedi.
      english: Our order hasn’t come.
      responses:
        - target: Mutfağa soruyorum.
          meaning: I’ll ask the kitchen.
        - target: Şimdi çıkıyor.
          meaning: It’s coming out now.
    isnt-cooked-through:
      intent: report_undercooked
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
      intent: praise_food
      target: Elinize sağlık, çok güzeldi.
      english: My compliments, that was lovely.
      responses:
        - target: Afiyet olsun.
          meaning: Glad you enjoyed it.
        - target: Çay ikram edelim mi?
          meaning: May we offer you tea?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    pack-up-rest:
      intent: ask_pack_leftovers
      target: Kalanı paket yapar mısınız?
      english: Would you pack up the rest?
      responses:
        - target: Hepsini mi?
          meaning: All of it?
          answers:
            - target: Evet, hepsini.
              english: Yes, all of it.
            - target: Sadece bunu.
              english: Just this.
        - target: Çıkarken veririm.
          meaning: I’ll hand it to you as you leave.
    ask-tap-water:
      intent: ask_tap_water
      target: Biraz musluk suyu alabilir miyim?
      english: Could I have some tap water?
      responses:
        - target: Sadece şişe suyu veriyoruz.
          meaning: We only serve bottled water.
        - target: Arıtma suyumuz var, getireyim.
          meaning: We have filtered water; I’ll bring some.
    ask-cutlery:
      intent: ask_cutlery
      target: Çatal bıçak alabilir miyim?
      english: Could I have a knife and fork?
      responses:
        - target: Hemen getiriyorum.
          meaning: I’ll bring them now.
        - target: Masadaki sepette var.
          meaning: They’re in the basket on the table.
    apologise-for-mess:
      intent: apologise_for_mess
      target: Kusura bakmayın, ortalığı kirlettik.
      english: Sorry about the mess.
      responses:
        - target: Hiç önemli değil, hemen silerim.
          meaning: It doesn’t matter at all; I’ll wipe it up.
        - target: Size peçete getireyim.
          meaning: I’ll bring you some napkins.
  Paying:
    the-bill-please:
      intent: ask_bill
      target: Hesap lütfen.
      english: The bill, please.
      responses:
        - target: Nakit mi, kart mı?
          meaning: Cash or card?
          answers:
            - target: Kartla.
              english: By card.
            - target: Nakit.
              english: Cash.
        - target: Kasadan alıyoruz.
          meaning: You pay at the till.
    service-included:
      intent: ask_service_included
      target: Servis dahil mi?
      english: Is service included?
      responses:
        - target: Servis ücreti yok.
          meaning: There’s no service charge.
        - target: Hepsi fiyatın içinde.
          meaning: It’s all in the price.
    pay-separately:
      intent: ask_split_bill
      target: Ayrı ayrı ödeyebilir miyiz?
      english: Can we pay separately?
      responses:
        - target: İkiye böleyim mi?
          meaning: Shall I split it in two?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Herkes kendi yediğini ödesin.
              english: Each of us will pay for what we had.
        - target: Siz ne almıştınız?
          meaning: What did you have?
          answers:
            - target: Hesapta göstereyim.
              english: I’ll show you on the bill.
            - target: '{dish}.'
              english: The {dish}.
              slots: {dish: dish}
    theres-mistake-bill:
      intent: report_bill_error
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
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: lira_amount}
            - target: Yüzde on.
              english: Ten per cent.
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
