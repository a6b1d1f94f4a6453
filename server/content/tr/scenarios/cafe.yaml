note: >-
  Say “Merhaba”, or “Kolay gelsin” to someone at work, and sit down for table service. Tea comes black in a small glass. Turkish coffee is
  sweetened as it brews, so choose when you order, and leave the grounds in the cup.
sections:
  Arriving:
    welcome-come:
      speakerRole: staff
      target: Hoş geldiniz, buyurun.
      english: Welcome, come in.
      responses:
        - target: Hoş bulduk.
          meaning: Thank you (the set reply).
        - target: Merhaba, {count} kişiyiz.
          meaning: Hello, there are {count} of us.
          slots: {count: party_size}
    table-free:
      intent: ask_seat_free
      target: Bu masa boş mu?
      english: Is this table free?
      responses:
        - target: Boş, buyurun.
          meaning: It’s free, go ahead.
        - target: Orası rezerve.
          meaning: That one’s reserved.
    sit-outside:
      target: Dışarıda oturabilir miyiz?
      english: Can we sit outside?
      responses:
        - target: Tabii, bahçeye geçin.
          meaning: Sure, go through to the garden.
        - target: Dışarısı dolu.
          meaning: It’s full outside.
    table-service:
      target: Masaya servis var mı?
      english: Is there table service?
      responses:
        - target: Var, siz oturun.
          meaning: Yes, take a seat.
        - target: Sipariş kasadan.
          meaning: You order at the till.
    may-see-menu:
      target: Menüye bakabilir miyim?
      english: May I see the menu?
      responses:
        - target: Hemen getiriyorum.
          meaning: I’ll bring it right away.
        - target: Masadaki kodu okutun.
          meaning: Scan the code on the table.
    non-smoking-area:
      target: Sigara içilmeyen yer var mı?
      english: Is there a non-smoking area?
      responses:
        - target: İçeride içilmiyor.
          meaning: There’s no smoking inside.
        - target: Üst kata çıkın.
          meaning: Go upstairs.
    ask-order-at-counter:
      intent: ask_order_at_counter
      target: Siparişi kasadan mı veriyoruz?
      english: Do we order at the counter?
      responses:
        - target: Evet, buradan alıyoruz.
          meaning: Yes, we take orders here.
        - target: Siz oturun, garson gelir.
          meaning: Take a seat; the waiter will come.
  Tea and soft drinks:
    what-drink:
      speakerRole: staff
      target: Ne içersiniz?
      english: What will you have to drink?
      responses:
        - target: '{teas}, lütfen.'
          meaning: '{teas}, please.'
          slots: {teas: tea_count=1}
        - target: Biraz daha bakayım.
          meaning: Let me look a bit longer.
    two-teas:
      intent: order_tea
      target: '{teas} alabilir miyiz?'
      english: Could we have {teas}?
      slots: {teas: tea_count}
      responses:
        - target: Küçük mü, büyük mü?
          meaning: Small or large?
          answers:
            - target: Küçük.
              english: Small.
            - target: Büyük.
              english: Large.
        - target: Beş dakikaya hazır.
          meaning: It’ll be ready in five minutes.
    tea-weak:
      target: Çayım açık olsun.
      english: I’d like my tea weak.
      responses:
        - target: Böyle iyi mi?
          meaning: Is this all right?
          answers:
            - target: Böyle iyi.
              english: That’s good.
            - target: Biraz daha açık olsun.
              english: A little weaker, please.
        - target: Limon ister misiniz?
          meaning: Would you like lemon?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    strong-tea:
      target: Demli bir çay lütfen.
      english: A strong tea, please.
      responses:
        - target: Bardakta mı, fincanda mı?
          meaning: In a glass or a cup?
          answers:
            - target: Bardakta.
              english: In a glass.
            - target: Fincanda.
              english: In a cup.
        - target: Hemen geliyor.
          meaning: Coming right up.
    which-herbal-teas:
      target: Hangi bitki çayları var?
      english: Which herbal teas are there?
      responses:
        - target: Ihlamur ve ada çayı.
          meaning: Linden and sage.
        - target: Sadece nane limon.
          meaning: Only mint and lemon.
    hot-salep-milky-orchid:
      target: Sıcak bir salep istiyorum.
      english: I’d like a hot salep, the milky orchid drink.
      responses:
        - target: Tarçın koyayım mı?
          meaning: Shall I add cinnamon?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
        - target: Sadece kışın var.
          meaning: We only have it in winter.
    order-orange-juice:
      intent: order_orange_juice
      target: Bir portakal suyu lütfen.
      english: An orange juice, please.
      responses:
        - target: Hemen sıkıyorum.
          meaning: I’ll squeeze it now.
        - target: Portakal bitti, nar suyu var.
          meaning: We’re out of oranges; there’s pomegranate juice.
    orange-juice-fresh:
      target: Portakal suyu taze mi?
      english: Is the orange juice fresh?
      responses:
        - target: Şimdi sıkıyoruz.
          meaning: We squeeze it now.
        - target: Hayır, kutu meyve suyu.
          meaning: No, it’s from a carton.
    sparkling-water:
      target: Bir soda lütfen.
      english: A sparkling water, please.
      responses:
        - target: Sade mi, limonlu mu?
          meaning: Plain or lemon?
          answers:
            - target: Sade.
              english: Plain.
            - target: Limonlu.
              english: Lemon.
        - target: Bardak ister misiniz?
          meaning: Would you like a glass?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Gerek yok, sağ olun.
              english: No need, thanks.
    no-ice:
      target: Buzsuz olsun.
      english: No ice, please.
      responses:
        - target: Tamam, buz koymuyorum.
          meaning: OK, I’ll leave the ice out.
        - target: İkisi de mi?
          meaning: Both of them?
          answers:
            - target: Evet, ikisi de.
              english: Yes, both.
            - target: Sadece biri.
              english: Just one.
  Coffee:
    turkish-coffee:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Bir Türk kahvesi alayım.
      english: I’ll have a Turkish coffee.
      responses:
        - target: Nasıl olsun?
          meaning: How sweet?
          answers:
            - target: Sade.
              english: No sugar.
            - target: Orta.
              english: Medium sweet.
            - target: Şekerli.
              english: Sweet.
        - target: Sade mi?
          meaning: Without sugar?
          answers:
            - target: Evet, sade.
              english: Yes, no sugar.
            - target: Az şekerli.
              english: With a little sugar.
    how-take-coffee:
      speakerRole: staff
      target: Kahveniz nasıl olsun?
      english: How do you take your coffee?
      responses:
        - target: Sade.
          meaning: No sugar.
        - target: Orta.
          meaning: Medium sweet.
        - target: Şekerli.
          meaning: Sweet.
    order-espresso:
      intent: order_espresso
      target: Bir espresso lütfen.
      english: An espresso, please.
      responses:
        - target: Tek mi, duble mi?
          meaning: Single or double?
          answers:
            - target: Tek.
              english: Single.
            - target: Duble.
              english: Double.
        - target: Makinemiz yok, Türk kahvesi var.
          meaning: We have no machine; there’s Turkish coffee.
    order-milky-coffee:
      intent: order_milky_coffee
      target: Bir sütlü kahve lütfen.
      english: A coffee with milk, please.
      responses:
        - target: Hemen hazırlıyorum.
          meaning: I’ll make it now.
        - target: Hazır kahve olur mu?
          meaning: Is instant coffee OK?
          answers:
            - target: Olur.
              english: That’s fine.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    order-black-coffee:
      intent: order_black_coffee
      target: Büyük boy sütsüz kahve lütfen.
      english: A large black coffee, please.
      responses:
        - target: Filtre kahve vereyim.
          meaning: I’ll give you filter coffee.
        - target: Şeker ister misiniz?
          meaning: Would you like sugar?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    filter-coffee:
      target: Filtre kahve var mı?
      english: Do you have filter coffee?
      responses:
        - target: Var, sütlü mü?
          meaning: Yes, with milk?
          answers:
            - target: Sütlü.
              english: With milk.
            - target: Sütsüz.
              english: Without milk.
        - target: Yok, espresso var.
          meaning: No, we have espresso.
    with-cold-milk-side:
      target: Yanında soğuk süt olsun.
      english: With cold milk on the side.
      responses:
        - target: Ayrı getiririm.
          meaning: I’ll bring it separately.
        - target: Süt kalmadı.
          meaning: We’re out of milk.
    got-decaf:
      intent: ask_decaf
      target: Kafeinsiz kahveniz var mı?
      english: Have you got decaf?
      responses:
        - target: Var, yapalım.
          meaning: Yes, we’ll make one.
        - target: Yok, ıhlamur vereyim mi?
          meaning: No, shall I get you linden tea?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    ask-oat-milk:
      intent: ask_oat_milk
      target: Yulaf sütü var mı?
      english: Do you have oat milk?
      responses:
        - target: Var, ekstra ücretli.
          meaning: Yes, it costs extra.
        - target: Sadece inek sütü var.
          meaning: We only have cow’s milk.
    ask-iced-coffee:
      intent: ask_iced_coffee
      target: Soğuk kahve yapıyor musunuz?
      english: Do you do iced coffee?
      responses:
        - target: Evet, sütlü mü olsun?
          meaning: Yes. With milk?
          answers:
            - target: Sütlü.
              english: With milk.
            - target: Sütsüz.
              english: Without milk.
        - target: Yok ama limonatamız var.
          meaning: No, but we have lemonade.
  Here or to go:
    here-or-take-away:
      speakerRole: staff
      target: Burada mı, paket mi?
      english: For here or to take away?
      responses:
        - target: Burada içeceğim.
          meaning: I’ll drink it here.
        - target: Paket olsun.
          meaning: To take away.
    order-takeaway:
      intent: order_takeaway
      target: Paket olsun lütfen.
      english: To take away, please.
      responses:
        - target: Kapağını takıyorum.
          meaning: I’ll put a lid on.
        - target: Karton bardağımız kalmadı.
          meaning: We’re out of paper cups.
    order-for-here:
      intent: order_for_here
      target: Burada içeceğim.
      english: I’ll have it here.
      responses:
        - target: Siz oturun, getiririm.
          meaning: Take a seat; I’ll bring it.
        - target: Hazır olunca seslenirim.
          meaning: I’ll call you when it’s ready.
  Food:
    still-serving-breakfast:
      target: Kahvaltı devam ediyor mu?
      english: Are you still serving breakfast?
      responses:
        - target: Bütün gün var.
          meaning: It’s on all day.
        - target: Bitti, tost yapabiliriz.
          meaning: It’s over; we can do a toastie.
    how-many-breakfast-spread:
      answerInput: number
      target: Serpme kahvaltı kaç kişilik?
      english: How many is the breakfast spread for?
      responses:
        - target: En az iki kişilik.
          meaning: Two people minimum.
        - target: Üç kişiye yeter.
          meaning: It’s enough for three.
    tea-included-price:
      target: Çay fiyata dahil mi?
      english: Is tea included in the price?
      responses:
        - target: Evet, sınırsız.
          meaning: Yes, unlimited.
        - target: Sadece ilk bardak.
          meaning: Only the first glass.
    cheese-toastie:
      target: Kaşarlı tost alayım.
      english: I’ll have a cheese toastie.
      responses:
        - target: Domates olsun mu?
          meaning: With tomato?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
        - target: Beş dakika sürer.
          meaning: It takes five minutes.
    make-menemen-eggs-with:
      target: Menemen yapıyor musunuz?
      english: Do you make menemen, eggs with tomato and peppers?
      responses:
        - target: Soğanlı mı, soğansız mı?
          meaning: With or without onion?
          answers:
            - target: Soğanlı.
              english: With onion.
            - target: Soğansız.
              english: Without onion.
        - target: Mutfak kapandı.
          meaning: The kitchen has closed.
    what-thats-sweet:
      target: Tatlı olarak ne var?
      english: What do you have that’s sweet?
      responses:
        - target: Kek ve kurabiye.
          meaning: Cake and biscuits.
        - target: Vitrinden seçin.
          meaning: Choose from the display.
    another-fork:
      target: Bir çatal daha alabilir miyim?
      english: Could I have another fork?
      responses:
        - target: Buyurun, tabak da vereyim.
          meaning: Here, have a plate too.
        - target: Masadaki kutuda.
          meaning: In the box on the table.
    order-ice-cream:
      intent: order_ice_cream
      target: Külahta iki top dondurma lütfen.
      english: Two scoops of ice cream in a cone, please.
      responses:
        - target: Neli olsun?
          meaning: Which flavours?
          answers:
            - target: Sade ve çikolatalı.
              english: Plain and chocolate.
            - target: Çilekli ve limonlu.
              english: Strawberry and lemon.
            - target: Göstereyim.
              english: Let me show you.
        - target: Külah kalmadı, kapta vereyim.
          meaning: We’re out of cones; I’ll put it in a cup.
  At the table:
    shall-bring-fresh-tea:
      speakerRole: staff
      target: Çayınızı tazeleyeyim mi?
      english: Shall I bring you a fresh tea?
      responses:
        - target: Olur, bir tane daha.
          meaning: Yes, one more.
        - target: Yeter, sağ olun.
          meaning: That’s enough, thanks.
    whats-wi-fi-password:
      intent: ask_wifi_password
      target: İnternet şifresi ne?
      english: What’s the Wi-Fi password?
      responses:
        - target: Menüde yazıyor.
          meaning: It’s on the menu.
        - target: İnternetimiz yok.
          meaning: We have no Wi-Fi.
    socket-nearby:
      target: Yakında priz var mı?
      english: Is there a socket nearby?
      responses:
        - target: Masanın altında.
          meaning: Under the table.
        - target: Kasada şarj edelim.
          meaning: We’ll charge it at the till.
    do-you-have-backgammon:
      target: Tavla var mı?
      english: Do you have backgammon?
      responses:
        - target: Var, getireyim.
          meaning: Yes, I’ll fetch it.
        - target: Burada oyun yok.
          meaning: No games here.
    may-take-chair:
      target: Bu sandalyeyi alabilir miyim?
      english: May I take this chair?
      responses:
        - target: Alın tabii.
          meaning: Go ahead.
        - target: Arkadaşım gelecek.
          meaning: My friend is coming.
    wipe-table:
      target: Masayı siler misiniz?
      english: Would you wipe the table?
      responses:
        - target: Hemen siliyorum.
          meaning: I’ll wipe it now.
        - target: Yan masaya geçin.
          meaning: Move to the next table.
    coffee-came-cold:
      target: Kahvem soğuk geldi.
      english: My coffee came cold.
      responses:
        - target: Yenisini yapalım.
          meaning: We’ll make a new one.
        - target: Pardon, değiştiriyorum.
          meaning: Sorry, I’ll change it.
    asked-no-sugar:
      target: Ben şekersiz istemiştim.
      english: I asked for no sugar.
      responses:
        - target: Karışmış, kusura bakmayın.
          meaning: They got mixed up, sorry.
        - target: Sizinki bu.
          meaning: This one’s yours.
    shall-clear-empties:
      speakerRole: staff
      target: Boşları alayım mı?
      english: Shall I clear the empties?
      responses:
        - target: Alabilirsiniz.
          meaning: You can take them.
        - target: Daha bitmedi.
          meaning: I haven’t finished.
    ask-charge-phone:
      intent: ask_charge_phone
      target: Telefonumu burada şarj edebilir miyim?
      english: May I charge my phone here?
      responses:
        - target: Tabii, priz duvarda.
          meaning: Of course, the socket is on the wall.
        - target: Maalesef boş priz yok.
          meaning: I’m afraid there’s no free socket.
    ask-warm-baby-bottle:
      intent: ask_warm_baby_bottle
      target: Bebeğimin biberonunu ısıtır mısınız?
      english: Could you warm up my baby’s bottle?
      responses:
        - target: Tabii, verin.
          meaning: Of course, hand it over.
        - target: Bir kap sıcak su getireyim.
          meaning: I’ll bring a bowl of hot water.
  Paying:
    how-much-owe:
      intent: ask_amount_owed
      target: Borcumuz ne kadar?
      english: How much do we owe?
      responses:
        - target: İki yüz lira.
          meaning: Two hundred lira.
        - target: Kaç çay vardı?
          meaning: How many teas were there?
          answers:
            - target: '{count} tane.'
              english: '{count}.'
              slots: {count: count}
            - target: Hatırlamıyorum.
              english: I don’t remember.
    pay-till:
      target: Kasada mı ödüyoruz?
      english: Do we pay at the till?
      responses:
        - target: Evet, çıkarken.
          meaning: Yes, on the way out.
        - target: Yok, ben alayım.
          meaning: No, you can pay me.
    take-contactless:
      target: Temassız geçiyor mu?
      english: Do you take contactless?
      responses:
        - target: Buraya okutun.
          meaning: Tap here.
        - target: Kartı takmanız lazım.
          meaning: You need to insert the card.
    keep-change:
      target: Üstü kalsın.
      english: Keep the change.
      responses:
        - target: Çok sağ olun.
          meaning: Thanks a lot.
        - target: Yine bekleriz.
          meaning: Do come again.
