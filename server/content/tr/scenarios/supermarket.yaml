note: >-
  A “market” is a supermarket and a “bakkal” is a corner shop. Say “Kolay gelsin” to the cashier, and expect to pay for carrier bags. Many
  chains sell no alcohol, and shops may not sell it between ten at night and six in the morning.
sections:
  Finding things:
    what-were-looking:
      speakerRole: staff
      target: Ne aramıştınız?
      english: What were you looking for?
      responses:
        - target: '{item} arıyorum.'
          meaning: I’m looking for {item}.
          slots: {item: grocery=still_water}
        - target: Sadece bakıyorum.
          meaning: I’m just looking.
    where-baskets:
      target: Sepetler nerede?
      english: Where are the baskets?
      responses:
        - target: Kapının yanında.
          meaning: By the door.
        - target: Bunu alın.
          meaning: Take this one.
    ask-baby-products:
      intent: ask_baby_products
      target: Bebek bezi ve bebek maması hangi reyonda?
      english: Which aisle has nappies and baby food?
      responses:
        - target: En sonda.
          meaning: The very last one.
        - target: Kaç numara bez lazım?
          meaning: Which nappy size do you need?
          answers:
            - target: '{size} numara.'
              english: Size {size}.
              slots: {size: nappy_size}
            - target: Emin değilim.
              english: I’m not sure.
    which-aisle-has-nappies:
      target: Bebek bezi hangi reyonda?
      english: Which aisle has nappies?
      responses:
        - target: En sonda.
          meaning: The very last one.
        - target: Kaç numara lazım?
          meaning: Which size do you need?
          answers:
            - target: '{size} numara.'
              english: Size {size}.
              slots: {size: nappy_size}
            - target: Emin değilim.
              english: I’m not sure.
    looking-toothpaste:
      target: Diş macunu arıyorum.
      english: I’m looking for toothpaste.
      responses:
        - target: Şampuanların yanında.
          meaning: Next to the shampoos.
        - target: Gelin, göstereyim.
          meaning: Come, I’ll show you.
    which-way-toilet-paper:
      target: Tuvalet kâğıdı ne tarafta?
      english: Which way is the toilet paper?
      responses:
        - target: Arka tarafta.
          meaning: At the back.
        - target: Deterjanların karşısında.
          meaning: Opposite the detergents.
    sell-batteries:
      target: Pil satıyor musunuz?
      english: Do you sell batteries?
      responses:
        - target: Kasada var.
          meaning: At the till.
        - target: Kalem pil mi?
          meaning: AA ones?
          answers:
            - target: Evet, kalem pil.
              english: Yes, AA.
            - target: Hayır, ince kalem pil.
              english: No, AAA.
    any-cat-food:
      target: Kedi maması var mı?
      english: Have you any cat food?
      responses:
        - target: Kuru mu, yaş mı?
          meaning: Dry or wet?
          answers:
            - target: Kuru.
              english: Dry.
            - target: Yaş.
              english: Wet.
        - target: Küçük paket var.
          meaning: There are small packets.
    smaller-one:
      target: Bunun küçüğü var mı?
      english: Is there a smaller one?
      responses:
        - target: Üst rafa bakın.
          meaning: Look on the top shelf.
        - target: Tek boy var.
          meaning: There’s only one size.
    cant-reach:
      intent: ask_reach_shelf
      target: Şuna uzanamıyorum, verir misiniz?
      english: I can’t reach that. Could you get it for me?
      responses:
        - target: Ben vereyim.
          meaning: I’ll get it.
        - target: Kırmızı olan mı?
          meaning: The red one?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, öbürü.
              english: No, the other one.
    ask-batteries:
      intent: ask_batteries
      target: Bu pilin aynısından var mı?
      english: Do you have batteries like this one?
      responses:
        - target: Var, kasanın yanında.
          meaning: Yes, next to the till.
        - target: Bu boy bizde yok, saatçiye sorun.
          meaning: We don’t have this size; ask at a watch shop.
  Food and drink:
    ask-find-food:
      intent: ask_find_food
      target: Nerede {item} bulabilirim?
      english: Where can I find {item}?
      slots: {item: grocery}
      responses:
        - target: Gelin, göstereyim.
          meaning: Come, I’ll show you.
        - target: Maalesef bizde yok.
          meaning: I’m afraid we don’t have any.
    ask-water-still:
      intent: ask_water_still
      target: Bu normal su mu, maden suyu mu?
      english: Is this water still or sparkling?
      responses:
        - target: Normal su.
          meaning: Still water.
        - target: Maden suyu, gazlı.
          meaning: Mineral water; it’s sparkling.
    five-litre-bottles-water:
      target: Beş litrelik su var mı?
      english: Have you five-litre bottles of water?
      responses:
        - target: En alt rafta.
          meaning: On the bottom shelf.
        - target: Depodan getireyim.
          meaning: I’ll get one from the store room.
    which-fresh-milk:
      target: Günlük süt hangisi?
      english: Which is the fresh milk?
      responses:
        - target: Dolaptaki şişeler.
          meaning: The bottles in the fridge.
        - target: Sadece kutu süt var.
          meaning: There’s only long-life.
    couldnt-find-eggs:
      target: Yumurtaları bulamadım.
      english: I couldn’t find the eggs.
      responses:
        - target: Peynirlerin yanında.
          meaning: Next to the cheeses.
        - target: Bugün gelmedi.
          meaning: None came in today.
    any-bread-left:
      target: Ekmek kaldı mı?
      english: Is there any bread left?
      responses:
        - target: Girişteki dolapta.
          meaning: In the cabinet at the entrance.
        - target: Bitti, fırın yanda.
          meaning: Sold out; the bakery’s next door.
    beer-sold-here:
      target: Bira satılıyor mu?
      english: Is beer sold here?
      responses:
        - target: Arka dolapta.
          meaning: In the back fridge.
        - target: Bizde alkol yok.
          meaning: We have no alcohol.
    ayran-or-milk:
      target: Bu ayran mı, süt mü?
      english: Is this ayran or milk?
      responses:
        - target: Ayran, tuzlu.
          meaning: Ayran; it’s salty.
        - target: O kefir.
          meaning: That’s kefir.
  Fresh food:
    two-hundred-grams-white:
      intent: order_deli_weight
      target: '{weight} {food} lütfen.'
      english: '{weight} of {food}, please.'
      slots: {weight: weight=two_hundred_grams, food: deli_food}
      responses:
        - target: Hangisinden olsun?
          meaning: Which kind?
          answers:
            - target: Bundan.
              english: This one.
            - target: Siz seçin.
              english: You choose.
        - target: Biraz fazla geldi, olur mu?
          meaning: It’s a little over; is that OK?
          answers:
            - target: Olur.
              english: That’s fine.
            - target: Biraz azaltın lütfen.
              english: Take a little off, please.
    which-olives-less-salty:
      target: Hangi zeytin az tuzlu?
      english: Which olives are less salty?
      responses:
        - target: Şu yeşiller.
          meaning: Those green ones.
        - target: Tadına bakın.
          meaning: Have a taste.
    slice-thinly:
      target: İnce ince dilimler misiniz?
      english: Would you slice it thinly?
      responses:
        - target: Kaç dilim?
          meaning: How many slices?
          answers:
            - target: '{count} dilim.'
              english: '{count}.'
              slots: {count: count=6}
            - target: Hepsini.
              english: All of it.
        - target: Makine bozuk.
          meaning: The machine’s broken.
    much-enough:
      speakerRole: staff
      target: Bu kadar yeter mi?
      english: Is this much enough?
      responses:
        - target: Yeter.
          meaning: That’s enough.
        - target: Biraz daha.
          meaning: A bit more.
    where-get-fruit-weighed:
      target: Meyveyi nerede tarttırayım?
      english: Where do I get fruit weighed?
      responses:
        - target: Kasada tartıyoruz.
          meaning: We weigh it at the till.
        - target: Terazi şurada.
          meaning: The scales are there.
    buy-half-watermelon:
      target: Karpuzu yarım alabilir miyim?
      english: Can I buy half a watermelon?
      responses:
        - target: Keseriz.
          meaning: We’ll cut one.
        - target: Bütün satılıyor.
          meaning: They’re sold whole.
    wheres-use-by-date:
      intent: ask_use_by_date
      target: Son kullanma tarihi nerede?
      english: Where’s the use-by date?
      responses:
        - target: Kapağında.
          meaning: On the lid.
        - target: Altında yazıyor.
          meaning: It’s written underneath.
    need-cooking:
      target: Bunu pişirmek gerekiyor mu?
      english: Does this need cooking?
      responses:
        - target: Evet, çiğ.
          meaning: Yes, it’s raw.
        - target: Hayır, yemeye hazır.
          meaning: No, it’s ready to eat.
    any-ready-made-food:
      target: Hazır yemek var mı?
      english: Is there any ready-made food?
      responses:
        - target: Sandviç ve meze var.
          meaning: Sandwiches and meze.
        - target: Sadece donmuş.
          meaning: Only frozen.
    ask-weigh-produce:
      intent: ask_weigh_produce
      target: Bunu kendim mi tartıyorum?
      english: Do I weigh this myself?
      responses:
        - target: Hayır, kasada tartılıyor.
          meaning: No, it’s weighed at the till.
        - target: Evet, etiketi üstüne yapıştırın.
          meaning: Yes, and stick the label on.
  At the till:
    till-open:
      intent: ask_till_open
      target: Bu kasa açık mı?
      english: Is this till open?
      responses:
        - target: Açık, gelin.
          meaning: Yes, come over.
        - target: Yan kasaya lütfen.
          meaning: The next till, please.
    would-you-like-a:
      speakerRole: staff
      target: Poşet ister misiniz?
      english: Would you like a bag?
      responses:
        - target: '{count} tane lütfen.'
          meaning: '{count}, please.'
          slots: {count: count=1}
        - target: Çantam var.
          meaning: I have a bag.
    store-card:
      speakerRole: staff
      target: Mağaza kartınız var mı?
      english: Do you have a store card?
      responses:
        - target: Yok, turistim.
          meaning: No, I’m a tourist.
        - target: Kartsız olur mu?
          meaning: Is it OK without one?
    any-our-offers:
      speakerRole: staff
      target: İndirimli ürünlerden ister misiniz?
      english: Would you like any of our offers?
      responses:
        - target: Hayır, teşekkürler.
          meaning: No, thanks.
        - target: Ne kadar?
          meaning: How much?
    cash-or-card:
      speakerRole: staff
      target: Nakit mi, kart mı?
      english: Cash or card?
      responses:
        - target: Kartla.
          meaning: By card.
        - target: Nakit.
          meaning: Cash.
    enter-pin:
      speakerRole: staff
      target: Şifrenizi girer misiniz?
      english: Would you enter your PIN?
      responses:
        - target: Girdim.
          meaning: I’ve entered it.
        - target: Yanlış girdim.
          meaning: I got it wrong.
    check-price:
      answerInput: price
      target: Fiyatına bakar mısınız?
      english: Would you check the price?
      responses:
        - target: Doksan lira.
          meaning: Ninety lira.
        - target: Barkodu okumuyor.
          meaning: The barcode won’t scan.
    change-two-hundred-lira:
      target: İki yüz lira bozar mısınız?
      english: Could you change two hundred lira?
      responses:
        - target: İki tane yüzlük olur mu?
          meaning: Will two notes of a hundred do?
          answers:
            - target: Olur.
              english: That’s fine.
            - target: Daha küçük olsun lütfen.
              english: Smaller, please.
        - target: Bozuk yok.
          meaning: I’ve no change.
    ask-carrier-bag:
      intent: ask_carrier_bag
      target: Bir poşet lütfen.
      english: A bag, please.
      responses:
        - target: Buyurun, poşet ücretli.
          meaning: Here you are; there’s a charge for bags.
        - target: Bir tane yeter mi?
          meaning: Is one enough?
          answers:
            - target: Evet.
              english: Yes.
            - target: Bir tane daha lütfen.
              english: One more, please.
    decline-carrier-bag:
      intent: decline_carrier_bag
      target: Poşete gerek yok.
      english: I don’t need a bag.
      responses:
        - target: Tamam, fişiniz.
          meaning: OK, here’s your receipt.
        - target: Peki, iyi günler.
          meaning: All right, have a good day.
  Till problems:
    shelf-showed-different-price:
      intent: report_wrong_price
      target: Rafta başka fiyat yazıyordu.
      english: The shelf showed a different price.
      responses:
        - target: O kartlı fiyat.
          meaning: That’s the store card price.
        - target: Kontrol edeyim.
          meaning: Let me check.
    ive-changed-mind-about:
      target: Bundan vazgeçtim.
      english: I’ve changed my mind about this.
      responses:
        - target: İptal ediyorum.
          meaning: I’ll cancel it.
        - target: Buraya bırakın.
          meaning: Leave it here.
    scanned-twice:
      target: Bunu iki kere okuttunuz.
      english: You scanned this twice.
      responses:
        - target: Pardon, siliyorum.
          meaning: Sorry, I’ll delete it.
        - target: Fişe bakayım.
          meaning: Let me see the receipt.
    card-didnt-go-through:
      target: Kartım geçmedi.
      english: My card didn’t go through.
      responses:
        - target: Tekrar deneyelim.
          meaning: Let’s try again.
        - target: Nakit var mı?
          meaning: Have you got cash?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yok, başka kart deneyeyim.
              english: No, let me try another card.
    change-short:
      intent: report_wrong_change
      target: Para üstü eksik.
      english: The change is short.
      responses:
        - target: Ne kadar vermiştiniz?
          meaning: How much did you give me?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: lira_amount}
            - target: Emin değilim.
              english: I’m not sure.
        - target: Haklısınız, buyurun.
          meaning: You’re right, here.
    ask-self-checkout-help:
      intent: ask_self_checkout_help
      target: Otomatik kasada yardım eder misiniz?
      english: Could you help me with the self-checkout?
      responses:
        - target: Tabii, geliyorum.
          meaning: Of course, I’m coming.
        - target: O bozuk, normal kasaya gelin.
          meaning: That one’s broken; come to the ordinary till.
  Afterwards:
    id-like-to-return:
      target: Bunu iade etmek istiyorum.
      english: I’d like to return this.
      responses:
        - target: Fişiniz var mı?
          meaning: Have you got the receipt?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
        - target: Açılmış, alamayız.
          meaning: It’s opened; we can’t take it.
    out-date:
      target: Bunun tarihi geçmiş.
      english: This is out of date.
      responses:
        - target: Hemen değiştirelim.
          meaning: We’ll change it now.
        - target: Paranızı iade edelim.
          meaning: We’ll refund you.
    open-sunday:
      target: Pazar günü açık mısınız?
      english: Are you open on Sunday?
      responses:
        - target: Her gün açığız.
          meaning: We open every day.
        - target: Öğleden sonra.
          meaning: In the afternoon.
    cash-machine-nearby:
      target: Yakında bankamatik var mı?
      english: Is there a cash machine nearby?
      responses:
        - target: Hemen dışarıda.
          meaning: Just outside.
        - target: Meydanda var.
          meaning: On the square.
