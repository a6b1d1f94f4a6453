note: >-
  Greet the counter with “Kolay gelsin” and point at what you want. A fırın sells bread and simit by the piece, while a pastane sells cakes
  and baklava by weight or portion. Let staff handle the food, and ask about nuts, which are in many sweets.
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
      answerInput: price
      target: Tanesi ne kadar?
      english: How much is each one?
      responses:
        - target: Otuz lira.
          meaning: Thirty lira.
        - target: Kiloyla satılıyor.
          meaning: They’re sold by the kilo.
    ask-last-in-queue:
      intent: ask_last_in_queue
      target: Sırada en son kim var?
      english: Who’s last in the queue?
      responses:
        - target: Ben varım, arkama geçin.
          meaning: I am; stand behind me.
        - target: Sıra yok, buyurun.
          meaning: There’s no queue; go ahead.
    ask-filling:
      intent: ask_filling
      target: Bunun içinde ne var?
      english: What’s it filled with?
      responses:
        - target: Peynir ve maydanoz.
          meaning: Cheese and parsley.
        - target: İçi boş, sade.
          meaning: Nothing; it’s plain.
  Bread:
    give-two-simit-rings:
      isKeyPhrase: true
      isWidgetEligible: true
      target: '{simits} verir misiniz?'
      english: Could you give me {simits}?
      slots: {simits: simit_count}
      responses:
        - target: Peynir de ister misiniz?
          meaning: Would you like cheese too?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
        - target: Simit bitti, birazdan çıkar.
          meaning: The simit is sold out; more is coming soon.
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
      answerInput: time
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
          answers:
            - target: Olur.
              english: That’s fine.
            - target: Hayır, öbürü.
              english: No, the other one.
        - target: Hepsi aynı.
          meaning: They’re all the same.
    order-loaf:
      intent: order_loaf
      target: Bir ekmek lütfen.
      english: A loaf of bread, please.
      responses:
        - target: Buyurun, hâlâ sıcak.
          meaning: Here you are; it’s still warm.
        - target: Beyaz mı, kepekli mi?
          meaning: White or brown?
          answers:
            - target: Beyaz.
              english: White.
            - target: Kepekli.
              english: Brown.
    order-bread-rolls:
      intent: order_bread_rolls
      target: '{rolls} lütfen.'
      english: '{rolls}, please.'
      slots: {rolls: roll_count}
      responses:
        - target: Buyurun, başka?
          meaning: Here you are. Anything else?
          answers:
            - target: Hayır, teşekkürler.
              english: No, thank you.
            - target: Bir de bundan.
              english: One of these too.
        - target: Küçük ekmek kalmadı.
          meaning: There are no rolls left.
    ask-slice-bread:
      intent: ask_slice_bread
      target: Dilimler misiniz?
      english: Could you slice it?
      responses:
        - target: Tabii, hemen.
          meaning: Of course, right away.
        - target: Çok sıcak, dilimlenmez.
          meaning: It’s too hot to slice.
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
          answers:
            - target: Evet, burada.
              english: Yes, here.
            - target: Paket olsun.
              english: To take away.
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
          answers:
            - target: '{count} tane.'
              english: '{count}.'
              slots: {count: count}
            - target: Bir tane yeter.
              english: One is enough.
        - target: Sadesi var, olur mu?
          meaning: There’s plain; will that do?
          answers:
            - target: Olur.
              english: That’s fine.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    warm-up:
      intent: ask_heat_up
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
          answers:
            - target: Böyle iyi.
              english: That’s good.
            - target: Biraz daha küçük lütfen.
              english: A little smaller, please.
    make-sandwiches:
      intent: ask_sandwiches
      target: Sandviç yapıyor musunuz?
      english: Do you make sandwiches?
      responses:
        - target: Dolapta hazır var.
          meaning: There are some in the fridge.
        - target: Simide peynir koyarım.
          meaning: I can put cheese in a simit.
    order-croissant:
      intent: order_croissant
      target: Bir kruvasan lütfen.
      english: A croissant, please.
      responses:
        - target: Sade mi, çikolatalı mı?
          meaning: Plain or chocolate?
          answers:
            - target: Sade.
              english: Plain.
            - target: Çikolatalı.
              english: Chocolate.
        - target: Kruvasan yok, açma var.
          meaning: We have no croissants; there are soft buns.
  Sweets:
    half-kilo-baklava:
      target: '{weight} baklava istiyorum.'
      english: I’d like {weight} of baklava.
      slots: {weight: weight}
      responses:
        - target: Fıstıklı mı, cevizli mi?
          meaning: Pistachio or walnut?
          answers:
            - target: Fıstıklı.
              english: Pistachio.
            - target: Cevizli.
              english: Walnut.
        - target: Karışık yapayım mı?
          meaning: Shall I do a mix?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, sadece bundan.
              english: No, just this kind.
    how-many-pieces-portion:
      answerInput: number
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
          answers:
            - target: '{weight}.'
              english: '{weight}.'
              slots: {weight: weight}
            - target: Küçük bir kutu.
              english: A small box.
        - target: Tuzlu da koyayım mı?
          meaning: Shall I add savoury ones?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    slice-cake:
      intent: order_cake_slice
      target: Şu pastadan bir dilim lütfen.
      english: A slice of that cake, please.
      responses:
        - target: Çikolatalı olan mı?
          meaning: The chocolate one?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, öbürü.
              english: No, the other one.
        - target: O bütün satılıyor.
          meaning: That’s sold whole.
    need-birthday-cake:
      target: Doğum günü pastası lazım.
      english: I need a birthday cake.
      responses:
        - target: Kaç kişilik?
          meaning: For how many?
          answers:
            - target: '{count} kişilik.'
              english: For {count}.
              slots: {count: party_size=6}
            - target: En küçüğü olsun.
              english: The smallest one.
        - target: Yarına hazır olur.
          meaning: It can be ready tomorrow.
    two-each:
      target: Her birinden ikişer tane.
      english: Two of each.
      responses:
        - target: Aynı kutuya mı?
          meaning: In the same box?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Ayrı ayrı olsun.
              english: Separately, please.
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
      answerInput: number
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
      answerInput: time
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
    finish-order:
      intent: finish_order
      target: Bu kadar, teşekkürler.
      english: That’s all, thank you.
      responses:
        - target: Afiyet olsun.
          meaning: Enjoy it.
        - target: Ödemeyi kasadan alalım.
          meaning: Please pay at the till.
