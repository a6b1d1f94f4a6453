note: >-
  Greet the counter with “Kolay gelsin” and point at what you want. A fırın sells bread and simit by the
  piece, while a pastane sells cakes and baklava by weight or portion. Let staff handle the food, and
  ask about nuts, which are in many sweets.
sections:
  At the counter:
    what-get:
      speakerRole: staff
      target: Buyurun, ne vereyim?
      english: What can I get you?
      responses:
        - target: Bir ekmek, lütfen.
          meaning: A loaf, please.
        - target: Önce bir bakayım.
          meaning: Let me look first.
    whos-next:
      target: Sıra kimde?
      english: Who’s next?
      responses:
        - target: Sizde, buyurun.
          meaning: You are, go ahead.
        - target: Sıra bende.
          meaning: It’s my turn.
    whats-just-out-oven:
      target: Fırından yeni ne çıktı?
      english: What’s just out of the oven?
      responses:
        - target: Simitler sıcak.
          meaning: The simit rings are hot.
        - target: Börek şimdi çıkıyor.
          meaning: The börek is coming out now.
    whats-called:
      target: Bunun adı ne?
      english: What’s this called?
      responses:
        - target: Açma, yumuşak bir çörek.
          meaning: Açma, a soft bun.
        - target: Ona çatal diyoruz.
          meaning: We call that çatal, a crumbly ring.
    sweet-or-savoury:
      target: Tatlı mı, tuzlu mu?
      english: Is it sweet or savoury?
      responses:
        - target: Tuzlu, peynirli.
          meaning: Savoury, with cheese.
        - target: Hafif tatlı.
          meaning: Slightly sweet.
    how-much-each-one:
      target: Tanesi ne kadar?
      english: How much is each one?
      responses:
        - target: Otuz lira.
          meaning: Thirty lira.
        - target: Kiloyla satılıyor.
          meaning: They’re sold by the kilo.
  Bread:
    give-two-simit-rings:
      target: İki simit verir misiniz?
      english: Could you give me two simit rings?
      responses:
        - target: Peynir de ister misiniz?
          meaning: Would you like cheese too?
        - target: Bir tane kaldı.
          meaning: There’s one left.
    wholemeal-bread:
      target: Tam buğday ekmeği var mı?
      english: Do you have wholemeal bread?
      responses:
        - target: Üst rafta.
          meaning: On the top shelf.
        - target: Bitti, çavdar var.
          meaning: Sold out; there’s rye.
    which-sourdough:
      target: Hangisi ekşi mayalı?
      english: Which is the sourdough?
      responses:
        - target: Şu yuvarlak olan.
          meaning: That round one.
        - target: Bugün yapmadık.
          meaning: We made none today.
    shall-slice:
      speakerRole: staff
      target: Dilimleyeyim mi?
      english: Shall I slice it?
      responses:
        - target: Evet, ince olsun.
          meaning: Yes, thinly.
        - target: Bütün kalsın.
          meaning: Leave it whole.
    buy-half-loaf:
      target: Yarım ekmek alabilir miyim?
      english: Can I buy half a loaf?
      responses:
        - target: Tabii, keseyim.
          meaning: Sure, I’ll cut one.
        - target: Bütün satıyoruz.
          meaning: We sell them whole.
    these-todays:
      target: Bunlar bugünün mü?
      english: Are these today’s?
      responses:
        - target: Sabah çıktı.
          meaning: They came out this morning.
        - target: Onlar dünden.
          meaning: Those are yesterday’s.
    when-flatbread-ready:
      target: Pide ne zaman çıkar?
      english: When will the flatbread be ready?
      responses:
        - target: On dakikaya.
          meaning: In ten minutes.
        - target: Sadece ramazanda yapıyoruz.
          meaning: We only make it in Ramadan.
    give-well-baked-one:
      target: İyi pişmiş olanı verir misiniz?
      english: Could I have the well-baked one?
      responses:
        - target: Bu nasıl?
          meaning: How’s this one?
        - target: Hepsi aynı.
          meaning: They’re all the same.
  Savouries:
    whats-savoury-buns:
      target: Poğaçalar neli?
      english: What’s in the savoury buns?
      responses:
        - target: Peynirli ve patatesli.
          meaning: Cheese, and potato.
        - target: Bunlar sade.
          meaning: These are plain.
    portion-soft-layered-borek:
      target: Bir porsiyon su böreği lütfen.
      english: A portion of soft layered börek, please.
      responses:
        - target: Burada mı yiyeceksiniz?
          meaning: Are you eating here?
        - target: Su böreği bitti.
          meaning: That’s sold out.
    any-spinach-borek-left:
      target: Ispanaklı börek kaldı mı?
      english: Any spinach börek left?
      responses:
        - target: Son parça.
          meaning: It’s the last piece.
        - target: Sadece kıymalı kaldı.
          meaning: Only the mince one is left.
    soft-olive-bun:
      target: Zeytinli açma alayım.
      english: I’ll have a soft olive bun.
      responses:
        - target: Kaç tane?
          meaning: How many?
        - target: Sadesi var, olur mu?
          meaning: There’s plain; will that do?
    warm-up:
      target: Isıtır mısınız?
      english: Would you warm it up?
      responses:
        - target: Bir dakika sürer.
          meaning: It’ll take a minute.
        - target: Zaten sıcak.
          meaning: It’s already warm.
    cut-into-small-pieces:
      target: Küçük küçük keser misiniz?
      english: Would you cut it into small pieces?
      responses:
        - target: Çatal da koyuyorum.
          meaning: I’ll put a fork in too.
        - target: Böyle yeter mi?
          meaning: Is that enough?
    make-sandwiches:
      target: Sandviç yapıyor musunuz?
      english: Do you make sandwiches?
      responses:
        - target: Dolapta hazır var.
          meaning: There are some in the fridge.
        - target: Simide peynir koyarım.
          meaning: I can put cheese in a simit.
  Sweets:
    half-kilo-baklava:
      target: Yarım kilo baklava istiyorum.
      english: I’d like half a kilo of baklava.
      responses:
        - target: Fıstıklı mı, cevizli mi?
          meaning: Pistachio or walnut?
        - target: Karışık yapayım mı?
          meaning: Shall I do a mix?
    how-many-pieces-portion:
      target: Bir porsiyonda kaç dilim var?
      english: How many pieces in a portion?
      responses:
        - target: Dört dilim.
          meaning: Four pieces.
        - target: Üç, ama büyük.
          meaning: Three, but they’re big.
    clotted-cream-top:
      speakerRole: staff
      target: Üstüne kaymak ister misiniz?
      english: Would you like clotted cream on top?
      responses:
        - target: Evet, biraz.
          meaning: Yes, a little.
        - target: Yok, sade olsun.
          meaning: No, plain.
    which-lightest-dessert:
      target: En hafif tatlı hangisi?
      english: Which is the lightest dessert?
      responses:
        - target: Sütlaç hafiftir.
          meaning: The rice pudding is light.
        - target: Muhallebiyi deneyin.
          meaning: Try the milk pudding.
    may-taste:
      target: Tadına bakabilir miyim?
      english: May I have a taste?
      responses:
        - target: Buyurun, ikramımız.
          meaning: Here, it’s on us.
        - target: Onlar kapalı kutuda.
          meaning: Those are in sealed boxes.
    take-assorted-biscuits:
      target: Karışık kurabiye alacağım.
      english: I’ll take some assorted biscuits.
      responses:
        - target: Kaç gram olsun?
          meaning: How many grams?
        - target: Tuzlu da koyayım mı?
          meaning: Shall I add savoury ones?
    slice-cake:
      target: Şu pastadan bir dilim lütfen.
      english: A slice of that cake, please.
      responses:
        - target: Çikolatalı olan mı?
          meaning: The chocolate one?
        - target: O bütün satılıyor.
          meaning: That’s sold whole.
    need-birthday-cake:
      target: Doğum günü pastası lazım.
      english: I need a birthday cake.
      responses:
        - target: Kaç kişilik?
          meaning: For how many?
        - target: Yarına hazır olur.
          meaning: It can be ready tomorrow.
    two-each:
      target: Her birinden ikişer tane.
      english: Two of each.
      responses:
        - target: Aynı kutuya mı?
          meaning: In the same box?
        - target: Toplam sekiz oldu.
          meaning: That makes eight.
    its-bit-over-shall:
      speakerRole: staff
      target: Biraz fazla oldu, kalsın mı?
      english: It’s a bit over; shall I leave it?
      responses:
        - target: Kalsın.
          meaning: Leave it.
        - target: Birini çıkarın.
          meaning: Take one out.
  Packing and paying:
    how-many-days-keep:
      target: Kaç gün dayanır?
      english: How many days does it keep?
      responses:
        - target: Üç dört gün.
          meaning: Three or four days.
        - target: Bugün yiyin.
          meaning: Eat it today.
    should-put-fridge:
      target: Buzdolabına koymalı mıyım?
      english: Should I put it in the fridge?
      responses:
        - target: Koymayın, şekerlenir.
          meaning: Don’t, the syrup crystallises.
        - target: Evet, sütlü olduğu için bozulur.
          meaning: Yes, it has milk in it and will spoil.
    pack-flight:
      target: Uçak için paketler misiniz?
      english: Would you pack it for a flight?
      responses:
        - target: Vakum yapalım.
          meaning: We’ll vacuum-pack it.
        - target: Sararım ama düz tutun.
          meaning: I’ll wrap it, but keep it flat.
    gift-box:
      target: Hediye kutusu var mı?
      english: Have you a gift box?
      responses:
        - target: Küçük ve büyük var.
          meaning: There’s small and large.
        - target: Sadece karton kutu.
          meaning: Only a cardboard box.
    anywhere-sit:
      target: Oturacak yeriniz var mı?
      english: Is there anywhere to sit?
      responses:
        - target: Yukarıda salon var.
          meaning: There’s a room upstairs.
        - target: Sadece paket.
          meaning: Takeaway only.
    is-that-everything:
      speakerRole: staff
      target: Hepsi bu kadar mı?
      english: Is that everything?
      responses:
        - target: Bu kadar.
          meaning: That’s all.
        - target: Bir de su.
          meaning: And a water.
    got-change:
      speakerRole: staff
      target: Bozuğunuz var mı?
      english: Have you got change?
      responses:
        - target: Var, buyurun.
          meaning: Yes, here.
        - target: Yok, kartla ödeyeyim.
          meaning: No, I’ll pay by card.
    what-time-open-morning:
      target: Sabah kaçta açıyorsunuz?
      english: What time do you open in the morning?
      responses:
        - target: Altıda.
          meaning: At six.
        - target: Hiç kapatmıyoruz.
          meaning: We never close.
    good-day-good-trade:
      target: Hayırlı işler.
      english: Good day and good trade (on leaving a shop).
      responses:
        - target: Sağ olun, güle güle.
          meaning: Thanks, goodbye.
        - target: Size de iyi günler.
          meaning: Good day to you too.
