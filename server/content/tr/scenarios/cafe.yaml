note: >-
  Say “Merhaba”, or “Kolay gelsin” to someone at work, and sit down for table service. Tea comes black
  in a small glass. Turkish coffee is sweetened as it brews, so choose when you order, and leave the grounds
  in the cup.
sections:
  Arriving:
    welcome-come:
      speakerRole: staff
      target: Hoş geldiniz, buyurun.
      english: Welcome, come in.
      responses:
        - target: Hoş bulduk.
          meaning: Thank you (the set reply).
        - target: Merhaba, iki kişiyiz.
          meaning: Hello, there are two of us.
    table-free:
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
  Drinks:
    what-drink:
      speakerRole: staff
      target: Ne içersiniz?
      english: What will you have to drink?
      responses:
        - target: Bir çay, lütfen.
          meaning: A tea, please.
        - target: Biraz daha bakayım.
          meaning: Let me look a bit longer.
    two-teas:
      target: İki çay alabilir miyiz?
      english: Could we have two teas?
      responses:
        - target: Küçük mü, büyük mü?
          meaning: Small or large?
        - target: Beş dakikaya hazır.
          meaning: It’ll be ready in five minutes.
    tea-weak:
      target: Çayım açık olsun.
      english: I’d like my tea weak.
      responses:
        - target: Böyle iyi mi?
          meaning: Is this all right?
        - target: Limon ister misiniz?
          meaning: Would you like lemon?
    strong-tea:
      target: Demli bir çay lütfen.
      english: A strong tea, please.
      responses:
        - target: Bardakta mı, fincanda mı?
          meaning: In a glass or a cup?
        - target: Hemen geliyor.
          meaning: Coming right up.
    turkish-coffee:
      target: Bir Türk kahvesi alayım.
      english: I’ll have a Turkish coffee.
      responses:
        - target: Nasıl olsun?
          meaning: How sweet?
        - target: Sade mi?
          meaning: Without sugar?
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
    filter-coffee:
      target: Filtre kahve var mı?
      english: Do you have filter coffee?
      responses:
        - target: Var, sütlü mü?
          meaning: Yes, with milk?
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
      target: Kafeinsiz kahveniz var mı?
      english: Have you got decaf?
      responses:
        - target: Var, yapalım.
          meaning: Yes, we’ll make one.
        - target: Yok, ıhlamur vereyim mi?
          meaning: No, shall I get you linden tea?
    which-herbal-teas:
      target: Hangi bitki çayları var?
      english: Which herbal teas are there?
      responses:
        - target: Ihlamur ve ada çayı.
          meaning: Linden and sage.
        - target: Sadece nane limon.
          meaning: Only mint and lemon.
    orange-juice-fresh:
      target: Portakal suyu taze mi?
      english: Is the orange juice fresh?
      responses:
        - target: Şimdi sıkıyoruz.
          meaning: We squeeze it now.
        - target: Hayır, kutu meyve suyu.
          meaning: No, it’s from a carton.
    hot-salep-milky-orchid:
      target: Sıcak bir salep istiyorum.
      english: I’d like a hot salep, the milky orchid drink.
      responses:
        - target: Tarçın koyayım mı?
          meaning: Shall I add cinnamon?
        - target: Sadece kışın var.
          meaning: We only have it in winter.
    sparkling-water:
      target: Bir soda lütfen.
      english: A sparkling water, please.
      responses:
        - target: Sade mi, limonlu mu?
          meaning: Plain or lemon?
        - target: Bardak ister misiniz?
          meaning: Would you like a glass?
    no-ice:
      target: Buzsuz olsun.
      english: No ice, please.
      responses:
        - target: Tamam, buz koymuyorum.
          meaning: OK, I’ll leave the ice out.
        - target: İkisi de mi?
          meaning: Both of them?
    here-or-take-away:
      speakerRole: staff
      target: Burada mı, paket mi?
      english: For here or to take away?
      responses:
        - target: Burada içeceğim.
          meaning: I’ll drink it here.
        - target: Paket olsun.
          meaning: To take away.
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
        - target: Beş dakika sürer.
          meaning: It takes five minutes.
    make-menemen-eggs-with:
      target: Menemen yapıyor musunuz?
      english: Do you make menemen, eggs with tomato and peppers?
      responses:
        - target: Soğanlı mı, soğansız mı?
          meaning: With or without onion?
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
  Paying:
    how-much-owe:
      target: Borcumuz ne kadar?
      english: How much do we owe?
      responses:
        - target: İki yüz lira.
          meaning: Two hundred lira.
        - target: Kaç çay vardı?
          meaning: How many teas were there?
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
