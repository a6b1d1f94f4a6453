note: >-
  Answer “Hoş geldiniz” with “Hoş bulduk”. Hotels must register every guest, so have all passports ready.
  Rates are often quoted in euros, breakfast is usually included, and in older buildings toilet paper
  may go in the bin.
sections:
  Checking in:
    i-have-a-reservation:
      target: Rezervasyonum var.
      english: I have a reservation.
      responses:
        - target: Hangi isimle?
          meaning: In what name?
        - target: Onayı görebilir miyim?
          meaning: May I see the confirmation?
    room-tonight:
      target: Bu gece boş odanız var mı?
      english: Have you a room for tonight?
      responses:
        - target: Kaç kişi için?
          meaning: For how many?
        - target: Tamamen doluyuz.
          meaning: We’re completely full.
    how-many-nights-staying:
      speakerRole: staff
      target: Kaç gece kalacaksınız?
      english: How many nights are you staying?
      responses:
        - target: Üç gece.
          meaning: Three nights.
        - target: Henüz belli değil.
          meaning: It’s not decided yet.
    how-much-per-night:
      target: Geceliği ne kadar?
      english: How much is it per night?
      responses:
        - target: Dört bin lira.
          meaning: Four thousand lira.
        - target: Odaya göre değişiyor.
          meaning: It depends on the room.
    may-passports:
      speakerRole: staff
      target: Pasaportlarınızı alabilir miyim?
      english: May I have your passports?
      responses:
        - target: Buyurun, ikisi de burada.
          meaning: Here are both.
        - target: Ne zaman geri alırım?
          meaning: When do I get them back?
    sign-here:
      speakerRole: staff
      target: Şurayı imzalar mısınız?
      english: Would you sign here?
      responses:
        - target: Kalem var mı?
          meaning: Is there a pen?
        - target: Önce okuyayım.
          meaning: Let me read it first.
    see-room-first:
      target: Önce odayı görebilir miyim?
      english: Can I see the room first?
      responses:
        - target: Tabii, göstereyim.
          meaning: Of course, I’ll show you.
        - target: Şu an temizleniyor.
          meaning: It’s being cleaned.
    wed-twin-beds:
      target: İki ayrı yatak istiyoruz.
      english: We’d like twin beds.
      responses:
        - target: Hemen ayarlarız.
          meaning: We’ll arrange it now.
        - target: Sadece çift kişilik kaldı.
          meaning: Only doubles are left.
    quiet-room:
      target: Sessiz bir oda rica ediyorum.
      english: I’d like a quiet room.
      responses:
        - target: Arka taraftan vereyim.
          meaning: I’ll give you one at the back.
        - target: Hepsi caddeye bakıyor.
          meaning: They all face the street.
    check-early:
      target: Erken giriş yapabilir miyiz?
      english: Can we check in early?
      responses:
        - target: Odanız hazır.
          meaning: Your room’s ready.
        - target: İkiden sonra.
          meaning: After two.
    is-there-a-lift:
      target: Asansör var mı?
      english: Is there a lift?
      responses:
        - target: Koridorun sonunda.
          meaning: At the end of the corridor.
        - target: Yok, biz taşırız.
          meaning: No, we’ll carry your things.
    shall-help-with-cases:
      speakerRole: staff
      target: Bavullara yardım edeyim mi?
      english: Shall I help with the cases?
      responses:
        - target: Çok iyi olur.
          meaning: That would be great.
        - target: Gerek yok, sağ olun.
          meaning: No need, thanks.
  Your stay:
    breakfast-included:
      target: Kahvaltı dahil mi?
      english: Is breakfast included?
      responses:
        - target: Dahil, açık büfe.
          meaning: Yes, it’s a buffet.
        - target: Hayır, ayrı ücretli.
          meaning: No, it’s charged separately.
    what-time-breakfast:
      target: Kahvaltı saat kaçta?
      english: What time is breakfast?
      responses:
        - target: Yediden ona kadar.
          meaning: From seven to ten.
        - target: Sekizde, terasta.
          meaning: At eight, on the terrace.
    how-get-wi-fi:
      target: İnternete nasıl bağlanırım?
      english: How do I get on the Wi-Fi?
      responses:
        - target: Oda numaranızla.
          meaning: With your room number.
        - target: Şifre kartta yazıyor.
          meaning: The password’s on the card.
    tap-water-drinkable:
      target: Musluk suyu içilir mi?
      english: Is the tap water drinkable?
      responses:
        - target: Şişe suyu içmeniz daha iyi.
          meaning: You’re better off drinking bottled water.
        - target: İçmeyin, odada su var.
          meaning: Don’t; there’s water in the room.
    clean-towels:
      target: Temiz havlu alabilir miyiz?
      english: Could we have clean towels?
      responses:
        - target: Odaya gönderiyorum.
          meaning: I’ll send some up.
        - target: Kaç tane lazım?
          meaning: How many do you need?
    need-another-blanket:
      target: Bir battaniye daha lazım.
      english: We need another blanket.
      responses:
        - target: Dolapta var.
          meaning: There’s one in the wardrobe.
        - target: Yastık da ister misiniz?
          meaning: Would you like a pillow too?
    put-cot:
      target: Bebek yatağı koyabilir misiniz?
      english: Could you put in a cot?
      responses:
        - target: Akşama hazır olur.
          meaning: It’ll be ready by evening.
        - target: Maalesef kalmadı.
          meaning: I’m afraid there are none left.
    get-laundry-done:
      target: Çamaşır yıkatabilir miyim?
      english: Can I get laundry done?
      responses:
        - target: Yarın teslim ederiz.
          meaning: We’ll return it tomorrow.
        - target: Karşıda bir yer var.
          meaning: There’s a place opposite.
    door-open-night:
      target: Gece kapı açık mı?
      english: Is the door open at night?
      responses:
        - target: Resepsiyon hep açık.
          meaning: Reception’s always open.
        - target: Zili çalın.
          meaning: Ring the bell.
    where-park-car:
      target: Arabayı nereye park edebilirim?
      english: Where can I park the car?
      responses:
        - target: Otopark arkada.
          meaning: The car park’s behind.
        - target: Anahtarı bize bırakın.
          meaning: Leave the key with us.
    good-place-eat-nearby:
      target: Yakında iyi bir lokanta var mı?
      english: Is there a good place to eat nearby?
      responses:
        - target: Haritada göstereyim.
          meaning: I’ll show you on the map.
        - target: Köşedeki çok iyi.
          meaning: The one on the corner’s very good.
    wake-six:
      target: Beni altıda uyandırır mısınız?
      english: Would you wake me at six?
      responses:
        - target: Not aldım.
          meaning: I’ve made a note.
        - target: Hangi oda?
          meaning: Which room?
  Problems:
    theres-no-hot-water:
      target: Sıcak su akmıyor.
      english: There’s no hot water.
      responses:
        - target: Biraz akıtın, gelir.
          meaning: Let it run and it’ll come.
        - target: Ustayı gönderiyorum.
          meaning: I’m sending the repair man.
    air-conditioning-isnt-working:
      target: Klima çalışmıyor.
      english: The air conditioning isn’t working.
      responses:
        - target: Kartı taktınız mı?
          meaning: Have you put the card in?
        - target: Gelip bakalım.
          meaning: We’ll come and look.
    rooms-very-cold:
      target: Oda çok soğuk.
      english: The room’s very cold.
      responses:
        - target: Kaloriferi açalım.
          meaning: We’ll turn the heating on.
        - target: Isıtıcı getireyim.
          meaning: I’ll bring a heater.
    card-wont-open-door:
      target: Kartım kapıyı açmıyor.
      english: My card won’t open the door.
      responses:
        - target: Yenisini vereyim.
          meaning: I’ll give you a new one.
        - target: Oda numaranız kaç?
          meaning: What’s your room number?
    toilets-blocked:
      target: Tuvalet tıkandı.
      english: The toilet’s blocked.
      responses:
        - target: Hemen birini yolluyorum.
          meaning: I’m sending someone now.
        - target: Size başka oda verelim.
          meaning: We’ll give you another room.
    its-very-noisy-change:
      target: Çok gürültü var, odayı değiştirebilir miyiz?
      english: It’s very noisy; can we change rooms?
      responses:
        - target: Üst katta yer var.
          meaning: There’s one upstairs.
        - target: Ancak yarın olur.
          meaning: Not until tomorrow.
    ive-left-key-inside:
      target: Anahtarım içeride kaldı.
      english: I’ve left my key inside.
      responses:
        - target: Yedeği var.
          meaning: There’s a spare.
        - target: Gelip açayım.
          meaning: I’ll come and open up.
  Leaving:
    when-must-vacate-room:
      target: Odayı kaçta boşaltmalıyız?
      english: When must we vacate the room?
      responses:
        - target: On ikide.
          meaning: At twelve.
        - target: Bire kadar kalabilirsiniz.
          meaning: You can stay until one.
    stay-another-night:
      target: Bir gece daha kalabilir miyiz?
      english: Can we stay another night?
      responses:
        - target: Olur, aynı fiyata.
          meaning: Yes, at the same rate.
        - target: Yarın yerimiz yok.
          meaning: We’ve no room tomorrow.
    check-out:
      target: Çıkış yapmak istiyorum.
      english: I’d like to check out.
      responses:
        - target: Anahtarı alayım.
          meaning: I’ll take the key.
        - target: Borcunuz yok.
          meaning: There’s nothing to pay.
    did-anything-from-minibar:
      speakerRole: staff
      target: Minibardan bir şey aldınız mı?
      english: Did you have anything from the minibar?
      responses:
        - target: İki su.
          meaning: Two waters.
        - target: Hiçbir şey almadık.
          meaning: We had nothing.
    shall-charge-lira-or:
      speakerRole: staff
      target: Lira mı, avro mu çekeyim?
      english: Shall I charge lira or euros?
      responses:
        - target: Lira olsun.
          meaning: Lira, please.
        - target: Kur ne kadar?
          meaning: What’s the rate?
    could-i-have-an:
      target: Fatura alabilir miyim?
      english: Could I have an invoice?
      responses:
        - target: Kimin adına?
          meaning: In whose name?
        - target: Adresinizi yazar mısınız?
          meaning: Would you write your address?
    leave-our-cases-until:
      target: Bavulları akşama kadar bırakabilir miyiz?
      english: Can we leave our cases until evening?
      responses:
        - target: Bagaj odasına koyalım.
          meaning: We’ll put them in the luggage room.
        - target: Kaçta alırsınız?
          meaning: When will you collect them?
    run-airport-shuttle:
      target: Havalimanına servisiniz var mı?
      english: Do you run an airport shuttle?
      responses:
        - target: Uçağınız kaçta?
          meaning: When’s your flight?
        - target: Yok, taksi çağırırız.
          meaning: No, we’ll call a taxi.
    were-happy-with-stay:
      speakerRole: staff
      target: Memnun kaldınız mı?
      english: Were you happy with your stay?
      responses:
        - target: Her şey harikaydı.
          meaning: Everything was great.
        - target: Biraz gürültülüydü.
          meaning: It was a bit noisy.
