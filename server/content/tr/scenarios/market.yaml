note: >-
  Most neighbourhoods have a weekly street market, the “pazar”, while “market” in Turkish means a supermarket. Greet stallholders with
  “Hayırlı işler”, and bring small notes and a bag. Food prices are marked and not bargained over, but check whether the label is for a kilo
  or half a kilo. Ask before picking your own.
sections:
  Looking:
    what-shall-i-give:
      speakerRole: staff
      target: Buyurun, ne verelim?
      english: What can we get you?
      responses:
        - target: '{weight} {food} lütfen.'
          meaning: '{weight} of {food}, please.'
          slots: {weight: weight=kilo, food: produce}
        - target: Önce bir bakayım.
          meaning: Let me look first.
    have-a-taste:
      speakerRole: staff
      target: Buyurun, bir tadına bakın.
      english: Here, have a taste.
      responses:
        - target: Çok lezzetliymiş.
          meaning: It’s delicious.
        - target: Sağ olun, almayayım.
          meaning: No, thank you.
    ask-what-is-this:
      intent: ask_what_is_this
      target: Buna ne deniyor?
      english: What’s this called?
      responses:
        - target: Ayva, tatlısı çok güzel olur.
          meaning: Quince; it makes a lovely dessert.
        - target: Semizotu, salatası yapılır.
          meaning: Purslane; it’s used for salad.
    ask-in-season:
      intent: ask_in_season
      target: Şimdi neyin mevsimi?
      english: What’s in season?
      responses:
        - target: Kirazın tam zamanı.
          meaning: It’s just the time for cherries.
        - target: Nar ve mandalina yeni çıktı.
          meaning: Pomegranates and mandarins are just in.
    ask-taste:
      intent: ask_taste
      target: Tadına bakabilir miyim?
      english: May I have a taste?
      responses:
        - target: Tabii, buyurun.
          meaning: Of course, here.
        - target: Bu çiğ yenmez.
          meaning: This can’t be eaten raw.
    ask-ripe:
      intent: ask_ripe
      target: Bunlar olgun mu?
      english: Are they ripe?
      responses:
        - target: Bal gibi, hemen yenir.
          meaning: Sweet as honey, and ready to eat.
        - target: Bir iki gün beklesin.
          meaning: Let them sit a day or two.
    ask-local-produce:
      intent: ask_local_produce
      target: Buranın ürünü mü?
      english: Is it from around here?
      responses:
        - target: Kendi bahçemizden.
          meaning: From our own garden.
        - target: Hayır, halden aldık.
          meaning: No, we got it at the wholesale market.
    ask-pasteurised:
      intent: ask_pasteurised
      target: Pastörize sütten mi yapılıyor?
      english: Is it made with pasteurised milk?
      responses:
        - target: Evet, etiketinde yazıyor.
          meaning: Yes, it says so on the label.
        - target: Hayır, çiğ sütten.
          meaning: No, from raw milk.
        - target: Köyden geliyor, bilmiyorum.
          meaning: It comes from the village; I don’t know.
    ask-handmade:
      intent: ask_handmade
      target: Bu el işi mi?
      english: Is it handmade?
      responses:
        - target: Evet, kendim yaptım.
          meaning: Yes, I made it myself.
        - target: Hayır, makine işi.
          meaning: No, it’s machine-made.
  Buying:
    ask-price-per-kilo:
      intent: ask_price_per_kilo
      target: Kilosu ne kadar?
      english: How much is a kilo?
      responses:
        - target: Altmış lira.
          meaning: Sixty lira.
        - target: Etiketteki fiyat yarım kilo için.
          meaning: The price on the label is for half a kilo.
    buy-by-weight:
      intent: buy_by_weight
      target: '{weight} {food} verir misiniz?'
      english: Could I have {weight} of {food}?
      slots: {weight: weight, food: produce}
      responses:
        - target: Hemen tartıyorum.
          meaning: I’ll weigh it now.
        - target: Başka ne vereyim?
          meaning: What else can I get you?
          answers:
            - target: Bu kadar.
              english: That’s all.
            - target: Biraz da {food}.
              english: Some {food} too.
              slots: {food: produce=cucumber}
    buy-by-count:
      intent: buy_by_count
      target: Bunlardan {count} tane lütfen.
      english: '{count} of these, please.'
      slots: {count: count=3}
      responses:
        - target: En iyilerinden seçiyorum.
          meaning: I’ll pick the best.
        - target: Taneyle değil, kiloyla satıyoruz.
          meaning: We sell them by the kilo, not singly.
    buy-cheese-piece:
      intent: buy_cheese_piece
      target: Şu peynirden küçük bir parça lütfen.
      english: A small piece of that cheese, please.
      responses:
        - target: Bu kadar iyi mi?
          meaning: Is this much all right?
          answers:
            - target: Böyle iyi.
              english: That’s good.
            - target: Daha küçük olsun.
              english: Smaller, please.
        - target: Onu kalıpla satıyoruz.
          meaning: We sell that by the block.
    ask-pick-own:
      intent: ask_pick_own
      target: Ben seçebilir miyim?
      english: May I pick them myself?
      responses:
        - target: Tabii, poşet burada.
          meaning: Of course, here’s a bag.
        - target: Siz gösterin, ben koyayım.
          meaning: You point and I’ll bag them.
    round-up-to-kilo:
      speakerRole: staff
      target: Bir kiloya tamamlayayım mı?
      english: Shall I make it up to a kilo?
      responses:
        - target: Olur, tamamlayın.
          meaning: Yes, do.
        - target: Hayır, bu kadar kalsın.
          meaning: No, leave it at that.
    ask-little-more:
      intent: ask_little_more
      target: Biraz daha koyun lütfen.
      english: A little more, please.
      responses:
        - target: Böyle nasıl?
          meaning: How’s that?
          answers:
            - target: Böyle iyi.
              english: That’s good.
            - target: Biraz daha, lütfen.
              english: A little more, please.
        - target: Sadece bu kadar kaldı.
          meaning: That’s all that’s left.
    ask-little-less:
      intent: ask_little_less
      target: Biraz azaltın lütfen.
      english: A little less, please.
      responses:
        - target: Tamam, biraz alıyorum.
          meaning: OK, I’ll take some off.
        - target: Bundan az satmıyoruz.
          meaning: We don’t sell less than this.
    say-enough:
      intent: say_enough
      target: Bu kadar yeter, teşekkürler.
      english: That’s enough, thank you.
      responses:
        - target: Afiyet olsun.
          meaning: Enjoy it.
        - target: Bu da benden olsun.
          meaning: And this one’s on me.
  Paying:
    any-small-change:
      speakerRole: staff
      target: Bozuğunuz yok mu?
      english: Haven’t you any change?
      responses:
        - target: Bir bakayım.
          meaning: Let me look.
        - target: Sadece bu var.
          meaning: This is all I have.
    offer-price:
      intent: offer_price
      target: '{amount} olur mu?'
      english: Would you take {amount}?
      slots: {amount: lira_amount}
      responses:
        - target: Hadi, öyle olsun.
          meaning: Go on, then.
        - target: Olmaz, kurtarmıyor.
          meaning: No, I’d make a loss.
    say-too-expensive:
      intent: say_too_expensive
      target: Bana pahalı geldi.
      english: That’s too expensive for me.
      responses:
        - target: Şunlar daha ucuz.
          meaning: Those are cheaper.
        - target: Ne verirsiniz?
          meaning: What would you give?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: lira_amount}
            - target: Sağ olun, kalsın.
              english: Thanks, I’ll leave it.
    ask-pack-for-travel:
      intent: ask_pack_for_travel
      target: Yolculuk için paketler misiniz?
      english: Can you pack it for travelling?
      responses:
        - target: Vakumlarım, akmaz.
          meaning: I’ll vacuum-pack it so it won’t leak.
        - target: Sadece iki kat poşet yapabilirim.
          meaning: I can only double-bag it.
