note: >-
  Assistants greet you with “Buyurun” and may stay close by, which is meant as good service. Prices in shops are fixed, and sizes are
  continental: “beden” for clothes and “numara” for shoes. Many shops exchange goods but do not refund them, so ask first and keep the
  receipt.
sections:
  Looking:
    can-i-help:
      speakerRole: staff
      target: Hoş geldiniz, yardımcı olabilir miyim?
      english: Welcome, can I help?
      responses:
        - target: '{item} arıyorum.'
          meaning: I’m looking for {item}.
          slots: {item: clothing}
        - target: Önce biraz bakayım.
          meaning: Let me look round first.
    say-just-looking:
      intent: say_just_looking
      target: Sadece bakıyorum, teşekkürler.
      english: I’m just looking, thanks.
      responses:
        - target: Tabii, rahatça bakın.
          meaning: Of course, take your time.
        - target: Bir şey lazım olursa buradayım.
          meaning: I’m here if you need anything.
    ask-for-clothing:
      intent: ask_for_clothing
      target: '{item} arıyorum.'
      english: I’m looking for {item}.
      slots: {item: clothing}
      responses:
        - target: Kadın mı, erkek mi?
          meaning: Women’s or men’s?
          answers:
            - target: Kadın.
              english: Women’s.
            - target: Erkek.
              english: Men’s.
            - target: Çocuk için.
              english: For a child.
        - target: Bizde yok maalesef.
          meaning: We don’t have any, I’m afraid.
    ask-souvenir:
      intent: ask_souvenir
      target: Yöresel bir hediye arıyorum.
      english: I’m looking for a local gift.
      responses:
        - target: Bu çiniler çok seviliyor.
          meaning: These painted ceramics are very popular.
        - target: Bütçeniz ne kadar?
          meaning: What’s your budget?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: lira_amount}
            - target: Çok pahalı olmasın.
              english: Nothing too expensive.
    ask-cheaper-item:
      intent: ask_cheaper_item
      target: Daha uygun fiyatlı bir şey var mı?
      english: Do you have anything cheaper?
      responses:
        - target: Şu raftakiler indirimde.
          meaning: The ones on that shelf are reduced.
        - target: En uygunu bu.
          meaning: This is the cheapest.
    ask-where-to-buy:
      intent: ask_where_to_buy
      target: Nereden {item} alabilirim?
      english: Where can I buy {item}?
      slots: {item: shop_item}
      responses:
        - target: Çarşıya bakın.
          meaning: Try the bazaar.
        - target: Alışveriş merkezine bakın.
          meaning: Try the shopping centre.
    is-it-cotton:
      target: Bu yüzde yüz pamuk mu?
      english: Is this pure cotton?
      responses:
        - target: Evet, saf pamuk.
          meaning: Yes, pure cotton.
        - target: Hayır, polyester karışımlı.
          meaning: No, it’s a polyester mix.
  Trying on:
    what-size:
      speakerRole: staff
      target: Kaç beden giyiyorsunuz?
      english: What size do you wear?
      responses:
        - target: '{size}.'
          meaning: '{size}.'
          slots: {size: clothing_size}
        - target: Bilmiyorum, ölçer misiniz?
          meaning: I don’t know; would you measure me?
    ask-clothing-size:
      intent: ask_clothing_size
      target: Bunun {size} bedeni var mı?
      english: Do you have this in {size}?
      slots: {size: clothing_size}
      responses:
        - target: Depoya bakayım.
          meaning: I’ll check the stockroom.
        - target: O beden kalmadı.
          meaning: That size is sold out.
    ask-shoe-size:
      intent: ask_shoe_size
      target: Bu ayakkabının {size} numarası var mı?
      english: Do you have these shoes in size {size}?
      slots: {size: shoe_size}
      responses:
        - target: Var, hemen getiriyorum.
          meaning: Yes, I’ll bring them now.
        - target: Yok, bir büyüğünü deneyin.
          meaning: No, try the next size up.
    ask-other-colour:
      intent: ask_other_colour
      target: Bunun {colour} olanı var mı?
      english: Do you have this in {colour}?
      slots: {colour: colour=blue}
      responses:
        - target: Var, göstereyim.
          meaning: Yes, I’ll show you.
        - target: Sadece gördüğünüz renkler var.
          meaning: There are only the colours you see.
    ask-try-on:
      intent: ask_try_on
      target: Deneyebilir miyim?
      english: Can I try it on?
      responses:
        - target: Tabii, kabinler arkada.
          meaning: Of course, the fitting rooms are at the back.
        - target: Bu üründe deneme yok.
          meaning: This item can’t be tried on.
    how-did-it-fit:
      speakerRole: staff
      target: Nasıl, oldu mu?
      english: Well, does it fit?
      responses:
        - target: Tam oldu.
          meaning: It fits perfectly.
        - target: Dar geldi.
          meaning: It’s too tight.
        - target: Bol geldi.
          meaning: It’s too loose.
    ask-bigger-size:
      intent: ask_bigger_size
      target: Bir beden büyüğü var mı?
      english: Do you have a bigger size?
      responses:
        - target: Var, kabine getireyim.
          meaning: Yes, I’ll bring it to the fitting room.
        - target: En büyüğü bu.
          meaning: This is the biggest.
    ask-smaller-size:
      intent: ask_smaller_size
      target: Bir beden küçüğü var mı?
      english: Do you have a smaller size?
      responses:
        - target: Başka renkte var.
          meaning: In another colour.
        - target: Yok ama terzimiz daraltabilir.
          meaning: No, but our tailor can take it in.
  Paying and returns:
    buy-item:
      intent: buy_item
      target: Bunu alıyorum.
      english: I’ll take it.
      responses:
        - target: Güle güle kullanın.
          meaning: Enjoy using it.
        - target: Nakit mi, kart mı?
          meaning: Cash or card?
          answers:
            - target: Kartla.
              english: By card.
            - target: Nakit.
              english: Cash.
    single-payment:
      speakerRole: staff
      target: Tek çekim mi, taksit mi?
      english: One payment or instalments?
      responses:
        - target: Tek çekim.
          meaning: One payment.
        - target: Kartım yabancı, tek çekim olsun.
          meaning: My card is foreign, so one payment.
    ask-gift-wrap:
      intent: ask_gift_wrap
      target: Hediye paketi yapar mısınız?
      english: Could you gift-wrap it?
      responses:
        - target: Tabii, etiketini çıkarıyorum.
          meaning: Of course, I’ll take off the price tag.
        - target: Sadece hediye poşetimiz var.
          meaning: We only have gift bags.
    ask-tax-refund:
      intent: ask_tax_refund
      target: Vergi iadesi formu alabilir miyim?
      english: Could I have a tax refund form?
      responses:
        - target: Tabii, pasaportunuz lazım.
          meaning: Of course, I need your passport.
        - target: Biz vergi iadesi yapmıyoruz.
          meaning: We don’t do tax refunds.
    return-item:
      intent: return_item
      target: Bunu iade etmek istiyorum.
      english: I’d like to return this.
      responses:
        - target: Fişi yanınızda mı?
          meaning: Do you have the receipt?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
        - target: Para iadesi yok, sadece değişim.
          meaning: No refunds, only exchanges.
    exchange-item:
      intent: exchange_item
      target: Bunu değiştirebilir miyim?
      english: Can I exchange this?
      responses:
        - target: Etiketi üstündeyse olur.
          meaning: Yes, if the tag is still on.
        - target: İndirimli üründe değişim yok.
          meaning: Sale items can’t be exchanged.
  Services:
    ask-haircut:
      intent: ask_haircut
      target: Saçımı kestirmek istiyorum.
      english: I’d like a haircut.
      responses:
        - target: Nasıl olsun?
          meaning: How would you like it?
          answers:
            - target: Sadece uçlarından alın.
              english: Just a trim.
            - target: Bu fotoğraftaki gibi.
              english: Like in this photo.
        - target: Yarım saat sonra gelin.
          meaning: Come back in half an hour.
    ask-shave:
      answerInput: price
      target: Sakal tıraşı ne kadar?
      english: How much is a shave?
      responses:
        - target: Üç yüz lira.
          meaning: Three hundred lira.
        - target: Ağda da ister misiniz?
          meaning: Would you like waxing too?
          answers:
            - target: Hayır, sadece tıraş.
              english: No, just the shave.
            - target: Ne kadar?
              english: How much is it?
    ask-repair-item:
      intent: ask_repair_item
      target: '{item} tamir edebilir misiniz?'
      english: Can you repair {item}?
      slots: {item: my_repair_item}
      responses:
        - target: Ederiz, akşama hazır olur.
          meaning: Yes, the job will be done by evening.
        - target: Bunun tamiri olmaz.
          meaning: This can’t be repaired.
