note: >-
  Most bars have table service and keep a tab until you leave. Toast with “Şerefe”, and check prices before ordering. Drink spirits only in
  licensed places, and decline invitations from strangers in the street to a bar of their choosing.
sections:
  Arriving:
    may-see:
      speakerRole: staff
      target: Kimlik görebilir miyim?
      english: May I see some ID?
      responses:
        - target: Buyurun, pasaportum.
          meaning: Here’s my passport.
        - target: Otelde kaldı.
          meaning: It’s at the hotel.
    entry-charge:
      target: Giriş ücretli mi?
      english: Is there an entry charge?
      responses:
        - target: Hayır, serbest.
          meaning: No, it’s free.
        - target: Evet, bir içki dahil.
          meaning: Yes, one drink included.
    sit-bar:
      target: Barda oturabilir miyiz?
      english: Can we sit at the bar?
      responses:
        - target: Köşede yer var.
          meaning: There’s room at the corner.
        - target: Sadece ayakta.
          meaning: Standing only.
    terrace-open:
      target: Teras açık mı?
      english: Is the terrace open?
      responses:
        - target: Açık, en üst katta.
          meaning: Yes, on the top floor.
        - target: Yağmur yüzünden kapattık.
          meaning: We closed it for the rain.
    dont-admit-men-without:
      speakerRole: staff
      target: Damsız almıyoruz.
      english: We don’t admit men without a woman.
      responses:
        - target: Arkadaşlarımız içeride.
          meaning: Our friends are inside.
        - target: Tamam, iyi akşamlar.
          meaning: OK, good evening.
    where-leave-coat:
      target: Montumu nereye bırakabilirim?
      english: Where can I leave my coat?
      responses:
        - target: Vestiyer girişte.
          meaning: The cloakroom’s at the entrance.
        - target: Yanınızda kalsın.
          meaning: Keep it with you.
    two-more-friends-coming:
      target: İki arkadaş daha gelecek.
      english: Two more friends are coming.
      responses:
        - target: Sandalye ekleriz.
          meaning: We’ll add chairs.
        - target: Büyük masaya geçin.
          meaning: Take the big table.
  Beer and wine:
    order-beers:
      intent: order_beers
      target: '{beers} lütfen.'
      english: '{beers}, please.'
      slots: {beers: beer_count}
      responses:
        - target: Fıçı mı, şişe mi?
          meaning: Draught or bottled?
          answers:
            - target: Fıçı.
              english: Draught.
            - target: Şişe.
              english: Bottled.
        - target: Hemen geliyor.
          meaning: Coming right up.
    draught-beer:
      target: Fıçı bira var mı?
      english: Do you have draught beer?
      responses:
        - target: Var, ellilik mi?
          meaning: Yes, a half-litre?
          answers:
            - target: Evet, ellilik.
              english: Yes, a half-litre.
            - target: Küçük olsun.
              english: A small one.
        - target: Sadece şişe.
          meaning: Bottles only.
    two-half-litres-beer:
      target: İki ellilik lütfen.
      english: Two half-litres of beer, please.
      responses:
        - target: Çerez ister misiniz?
          meaning: Would you like nuts?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
            - target: Ne kadar?
              english: How much is it?
        - target: Fıçı değişiyor, bekleyin.
          meaning: Hold on, we’re changing the keg.
    small-beer-or-half:
      speakerRole: staff
      target: Otuz üçlük mü, ellilik mi?
      english: A small beer or a half-litre?
      responses:
        - target: Küçük olsun.
          meaning: A small one.
        - target: Ellilik.
          meaning: A half-litre.
    try-local-beer:
      intent: ask_local_beer
      target: Yerli bira denemek istiyorum.
      english: I’d like to try a local beer.
      responses:
        - target: Filtresiz olanı deneyin.
          meaning: Try the unfiltered one.
        - target: Açık mı, koyu mu?
          meaning: Pale or dark?
          answers:
            - target: Açık.
              english: Pale.
            - target: Koyu.
              english: Dark.
    glass-red-wine:
      intent: order_red_wine
      target: Bir kadeh kırmızı şarap.
      english: A glass of red wine.
      responses:
        - target: Yerli olur mu?
          meaning: Is Turkish OK?
          answers:
            - target: Olur.
              english: That’s fine.
            - target: Başka ne var?
              english: What else is there?
        - target: Sadece şişe açıyoruz.
          meaning: We only sell it by the bottle.
    white-wine-dry:
      target: Beyaz şarap sek mi?
      english: Is the white wine dry?
      responses:
        - target: Evet, sek.
          meaning: Yes, dry.
        - target: Biraz tatlı, tadın.
          meaning: A little sweet; taste it.
    order-white-wine:
      intent: order_white_wine
      target: Bir kadeh beyaz şarap lütfen.
      english: A glass of white wine, please.
      responses:
        - target: Sek mi, yarı tatlı mı?
          meaning: Dry or medium sweet?
          answers:
            - target: Sek.
              english: Dry.
            - target: Yarı tatlı.
              english: Medium sweet.
        - target: Beyazı sadece şişeyle veriyoruz.
          meaning: We only serve white by the bottle.
  Ordering:
    may-see-price-list:
      target: Fiyat listesini görebilir miyim?
      english: May I see the price list?
      responses:
        - target: Tahtada yazıyor.
          meaning: It’s on the board.
        - target: Menüyü getireyim.
          meaning: I’ll bring the menu.
    which-cocktail-suggest:
      target: Hangi kokteyli önerirsiniz?
      english: Which cocktail do you suggest?
      responses:
        - target: Narlı olanı öneririm.
          meaning: I’d suggest the pomegranate one.
        - target: Ekşi sever misiniz?
          meaning: Do you like sour drinks?
          answers:
            - target: Evet, severim.
              english: Yes, I do.
            - target: Tatlı olsun.
              english: I’d prefer sweet.
    gin-tonic:
      target: Bir cin tonik alayım.
      english: I’ll have a gin and tonic.
      responses:
        - target: Yerli mi, ithal mi?
          meaning: Local or imported?
          answers:
            - target: Yerli.
              english: Local.
            - target: İthal.
              english: Imported.
        - target: Tonik kalmadı.
          meaning: We’re out of tonic.
    single-or-double:
      speakerRole: staff
      target: Tek mi, duble mi?
      english: Single or double?
      responses:
        - target: Tek olsun.
          meaning: A single.
        - target: Duble, buzlu.
          meaning: A double with ice.
    see-bottle:
      target: Şişeyi görebilir miyim?
      english: Could I see the bottle?
      responses:
        - target: Buyurun, kapalı.
          meaning: Here, it’s sealed.
        - target: Masada açarım.
          meaning: I’ll open it at the table.
    whats-alcohol-free:
      intent: ask_alcohol_free
      target: Alkolsüz ne var?
      english: What’s alcohol-free?
      responses:
        - target: Limonata ve soda.
          meaning: Lemonade and sparkling water.
        - target: Alkolsüz kokteyl yapabilirim.
          meaning: I can make a mocktail.
    not-too-strong:
      target: Çok sert olmasın.
      english: Not too strong, please.
      responses:
        - target: Hafif yaparım.
          meaning: I’ll make it light.
        - target: Soda ekleyeyim mi?
          meaning: Shall I add soda?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    could-we-have-some:
      target: Biraz buz alabilir miyiz?
      english: Could we have some ice?
      responses:
        - target: Kovayla getireyim.
          meaning: I’ll bring a bucket.
        - target: Limon da ister misiniz?
          meaning: Lemon too?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    any-snacks:
      intent: ask_bar_snacks
      target: Atıştırmalık bir şey var mı?
      english: Are there any snacks?
      responses:
        - target: Patates ve sosis.
          meaning: Chips and sausages.
        - target: Sadece çerez.
          meaning: Only nuts.
    charge-nuts:
      target: Çerez ücretli mi?
      english: Is there a charge for the nuts?
      responses:
        - target: İkram.
          meaning: They’re on the house.
        - target: Evet, kaldırayım mı?
          meaning: Yes, shall I take them away?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, kalsın.
              english: No, leave them.
    another-one:
      speakerRole: staff
      target: Bir tane daha?
      english: Another one?
      responses:
        - target: Aynısından.
          meaning: Same again.
        - target: Bana yeter.
          meaning: That’s enough for me.
    order-without-ice:
      intent: order_without_ice
      target: Buz koymayın lütfen.
      english: No ice, please.
      responses:
        - target: Tamam, buzsuz.
          meaning: OK, no ice.
        - target: Bu kokteyl buzla yapılıyor.
          meaning: This cocktail is made with ice.
  The evening:
    cheers:
      intent: make_toast
      target: Şerefe!
      english: Cheers!
      responses:
        - target: Sağlığınıza!
          meaning: Your health!
        - target: Dostluğa!
          meaning: To friendship!
    live-music-tonight:
      target: Bu akşam canlı müzik var mı?
      english: Is there live music tonight?
      responses:
        - target: Onda başlıyor.
          meaning: It starts at ten.
        - target: Sadece hafta sonu.
          meaning: Only at weekends.
    showing-match:
      target: Maçı veriyor musunuz?
      english: Are you showing the match?
      responses:
        - target: Büyük ekranda.
          meaning: On the big screen.
        - target: Bizde yayın yok.
          meaning: We don’t get the channel.
    who-sings-song:
      target: Bu şarkıyı kim söylüyor?
      english: Who sings this song?
      responses:
        - target: Adını yazayım.
          meaning: I’ll write down the name.
        - target: Ben de bilmiyorum.
          meaning: I don’t know either.
    where-smoke:
      intent: ask_smoking_area
      target: Nerede sigara içebilirim?
      english: Where can I smoke?
      responses:
        - target: Kapının önünde.
          meaning: Outside the door.
        - target: Terasta serbest.
          meaning: It’s allowed on the terrace.
    quieter-corner:
      target: Daha sessiz bir köşe var mı?
      english: Is there a quieter corner?
      responses:
        - target: Arka taraf sakin.
          meaning: It’s calm at the back.
        - target: Bu gece her yer dolu.
          meaning: Everywhere’s full tonight.
    how-late-open:
      answerInput: time
      target: Kaça kadar açıksınız?
      english: How late are you open?
      responses:
        - target: İkiye kadar.
          meaning: Until two.
        - target: Birazdan kapatıyoruz.
          meaning: We’re closing shortly.
    order-same-again:
      intent: order_same_again
      target: Aynısından lütfen.
      english: The same again, please.
      responses:
        - target: Hemen getiriyorum.
          meaning: I’ll bring it now.
        - target: Kusura bakmayın, bar kapandı.
          meaning: Sorry, the bar has closed.
  Problems and paying:
    person-bothering:
      intent: report_harassment
      target: Bu kişi beni rahatsız ediyor. Yardım eder misiniz?
      english: This person is bothering me. Can you help?
      responses:
        - target: Güvenliği çağırıyorum.
          meaning: I’m calling security.
        - target: Benimle gelin.
          meaning: Come with me.
    ive-spilt-drink:
      target: İçkimi döktüm.
      english: I’ve spilt my drink.
      responses:
        - target: Sorun değil, sileriz.
          meaning: No problem, we’ll wipe it.
        - target: Yenisini getireyim mi?
          meaning: Shall I bring another?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    friend-isnt-well:
      target: Arkadaşım iyi değil.
      english: My friend isn’t well.
      responses:
        - target: Ambulans çağırayım mı?
          meaning: Shall I call an ambulance?
          answers:
            - target: Evet, ambulans çağırın!
              english: Yes, call an ambulance!
            - target: Hayır, taksi çağırın.
              english: No, call a taxi.
        - target: Su getiriyorum.
          meaning: I’m bringing water.
    taking-last-orders:
      speakerRole: staff
      target: Son siparişleri alıyorum.
      english: I’m taking last orders.
      responses:
        - target: Son bir bira.
          meaning: One last beer.
        - target: Hesabı alalım.
          meaning: We’ll have the bill.
    shall-pay-now-or:
      target: Şimdi mi ödeyeyim, sonra mı?
      english: Shall I pay now or later?
      responses:
        - target: Kalkarken ödersiniz.
          meaning: Pay when you leave.
        - target: Peşin alıyoruz.
          meaning: We take payment up front.
    these-are-on-me:
      intent: offer_round
      target: Bunlar benden.
      english: These are on me.
      responses:
        - target: Kesenize bereket.
          meaning: Most generous of you.
        - target: Olmaz, misafirsiniz.
          meaning: No way, you’re our guest.
    didnt-drink-much:
      target: Bu kadar içmedik.
      english: We didn’t drink this much.
      responses:
        - target: Tekrar sayalım.
          meaning: Let’s count again.
        - target: Masalar karışmış.
          meaning: The tables got mixed up.
    itemised-bill:
      target: Ayrıntılı hesap istiyorum.
      english: I’d like an itemised bill.
      responses:
        - target: Hemen çıkarıyorum.
          meaning: I’ll print it now.
        - target: Hepsi burada yazıyor.
          meaning: It’s all written here.
    call-us-taxi:
      target: Bize taksi çağırır mısınız?
      english: Would you call us a taxi?
      responses:
        - target: Nereye gideceksiniz?
          meaning: Where are you going?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: 'Adres şu: {address}.'
              english: The address is {address}.
              slots: {address: address}
        - target: Durak köşede.
          meaning: The rank’s on the corner.
    report-spiked-drink:
      intent: report_spiked_drink
      target: Galiba içkime ilaç katıldı.
      english: I think my drink has been spiked.
      responses:
        - target: Yanımdan ayrılmayın, ambulans çağırıyorum.
          meaning: Stay with me; I’m calling an ambulance.
        - target: Yanınızda güvendiğiniz biri var mı?
          meaning: Is someone you trust with you?
          answers:
            - target: Evet, arkadaşım burada.
              english: Yes, my friend is here.
            - target: Hayır, yalnızım.
              english: No, I’m alone.
