note: >-
  Answer “Hoş geldiniz” with “Hoş bulduk”. Hotels must register every guest, so have all passports ready. Rates are often quoted in euros,
  breakfast is usually included, and in older buildings toilet paper may go in the bin.
sections:
  Checking in:
    check-in-hotel:
      intent: check_in_hotel
      target: '{name} adına rezervasyonum var.'
      english: I have a reservation in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Hoş geldiniz, hemen bakıyorum.
          meaning: Welcome, I’ll look it up now.
        - target: Onayı görebilir miyim?
          meaning: May I see the confirmation?
          answers:
            - target: Tabii, buyurun.
              english: Of course, here you are.
            - target: Bir bakayım.
              english: Let me check.
    i-have-a-reservation:
      target: Rezervasyonum var.
      english: I have a reservation.
      responses:
        - target: Hangi isimle?
          meaning: In what name?
          answers:
            - target: '{name} adına.'
              english: In the name of {name}.
              slots: {name: surname}
            - target: Yazayım.
              english: I’ll write it down.
        - target: Onayı görebilir miyim?
          meaning: May I see the confirmation?
          answers:
            - target: Tabii, buyurun.
              english: Of course, here you are.
            - target: Bir bakayım.
              english: Let me check.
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
    check-early:
      answerInput: time
      target: Erken giriş yapabilir miyiz?
      english: Can we check in early?
      responses:
        - target: Odanız hazır.
          meaning: Your room’s ready.
        - target: İkiden sonra.
          meaning: After two.
    is-there-a-lift:
      intent: ask_hotel_lift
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
    ask-room-ready:
      intent: ask_room_ready
      target: Oda hazır mı?
      english: Is the room ready yet?
      responses:
        - target: Hazır, anahtarınız burada.
          meaning: It is; here’s your key.
        - target: Saat ikide hazır olur.
          meaning: It’ll be ready at two.
  Your booking:
    state-already-paid:
      intent: state_already_paid
      target: Ödemeyi zaten yaptım.
      english: I’ve already paid.
      responses:
        - target: Haklısınız, ödenmiş görünüyor.
          meaning: You’re right, it shows as paid.
        - target: Dekontu görebilir miyim?
          meaning: May I see the proof of payment?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
    change-booking:
      intent: change_booking
      target: Rezervasyonumu değiştirebilir miyim?
      english: Can I change my booking?
      responses:
        - target: Tabii, hangi güne alalım?
          meaning: Of course, which day shall we move it to?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: day}
            - target: Yazayım.
              english: I’ll write it down.
        - target: Bu rezervasyonda değişiklik yapılamıyor.
          meaning: This booking can’t be changed.
    cancel-booking:
      intent: cancel_booking
      target: Rezervasyonumu iptal etmek istiyorum.
      english: I’d like to cancel my booking.
      responses:
        - target: Tamam, ücretsiz iptal ettim.
          meaning: All right, I’ve cancelled it free of charge.
        - target: İptal ücreti var.
          meaning: There’s a cancellation fee.
  Choosing a room:
    ask-room-for-nights:
      intent: ask_room_for_nights
      target: '{nights} için {people} kişilik boş odanız var mı?'
      english: Do you have a room for {people} for {nights}?
      slots: {people: count, nights: night_count}
      responses:
        - target: Var, göstereyim.
          meaning: Yes, I’ll show you.
        - target: Maalesef doluyuz.
          meaning: I’m afraid we’re full.
    room-tonight:
      target: Bu gece boş odanız var mı?
      english: Have you a room for tonight?
      responses:
        - target: Kaç kişi için?
          meaning: For how many?
          answers:
            - target: '{people}.'
              english: '{people}.'
              slots: {people: people_count}
            - target: Sadece ben.
              english: Just me.
        - target: Tamamen doluyuz.
          meaning: We’re completely full.
    how-many-nights-staying:
      speakerRole: staff
      target: Kaç gece kalacaksınız?
      english: How many nights are you staying?
      responses:
        - target: '{nights}.'
          meaning: '{nights}.'
          slots: {nights: night_count}
        - target: Henüz belli değil.
          meaning: It’s not decided yet.
    how-much-per-night:
      intent: ask_room_price
      target: Geceliği ne kadar?
      english: How much is it per night?
      responses:
        - target: Dört bin lira.
          meaning: Four thousand lira.
        - target: Odaya göre değişiyor.
          meaning: It depends on the room.
    see-room-first:
      target: Önce odayı görebilir miyim?
      english: Can I see the room first?
      responses:
        - target: Tabii, göstereyim.
          meaning: Of course, I’ll show you.
        - target: Şu an temizleniyor.
          meaning: It’s being cleaned.
    wed-twin-beds:
      intent: ask_twin_beds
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
    ask-double-bed:
      intent: ask_double_bed
      target: Çift kişilik yatak istiyoruz.
      english: We’d like a double bed.
      responses:
        - target: Tabii, odanız öyle.
          meaning: Of course, your room has one.
        - target: İki yatağı birleştirebiliriz.
          meaning: We can push two beds together.
    ask-adjacent-rooms:
      intent: ask_adjacent_rooms
      target: Odalarımız yan yana olabilir mi?
      english: Could we have rooms next to each other?
      responses:
        - target: Tabii, ayarlarız.
          meaning: Of course, we’ll arrange it.
        - target: Yan yana yok ama aynı katta var.
          meaning: Not side by side, but we have some on the same floor.
  Access:
    ask-accessible-room:
      intent: ask_accessible_room
      target: Tekerlekli sandalyeye uygun, duşu eşiksiz bir oda lazım.
      english: I need a wheelchair-accessible room with a roll-in shower.
      responses:
        - target: Engelli odamız var, duşu eşiksiz.
          meaning: We have an accessible room with a roll-in shower.
        - target: Oda uygun ama duşta eşik var.
          meaning: The room is accessible, but the shower has a step.
    ask-ground-floor-room:
      intent: ask_ground_floor_room
      target: Zemin katta bir oda verebilir misiniz?
      english: Could I have a room on the ground floor?
      responses:
        - target: Evet, zemin katta boş odamız var.
          meaning: Yes, we have a room free on the ground floor.
        - target: Maalesef zemin katta oda yok.
          meaning: I’m afraid there’s no room on the ground floor.
    ask-door-width:
      intent: ask_door_width
      target: Kapının genişliği kaç santim?
      english: How wide is the door, in centimetres?
      responses:
        - target: Seksen santim.
          meaning: Eighty centimetres.
        - target: Ölçüp size söyleyeyim.
          meaning: Let me measure it and tell you.
    ask-walk-in-shower:
      intent: ask_walk_in_shower
      target: Duşu zeminle aynı seviyede olan bir odanız var mı?
      english: Do you have a room with a walk-in shower?
      responses:
        - target: Var, duşun girişinde eşik yok.
          meaning: Yes, there’s no step into the shower.
        - target: Duşun girişinde küçük bir basamak var.
          meaning: There’s a small step into the shower.
        - target: Maalesef bütün odalarda küvet var.
          meaning: I’m afraid all the rooms have baths.
  Your stay:
    breakfast-included:
      intent: ask_breakfast_included
      target: Kahvaltı dahil mi?
      english: Is breakfast included?
      responses:
        - target: Dahil, açık büfe.
          meaning: Yes, it’s a buffet.
        - target: Hayır, ayrı ücretli.
          meaning: No, it’s charged separately.
    what-time-breakfast:
      intent: ask_breakfast_time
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
    door-open-night:
      target: Gece kapı açık mı?
      english: Is the door open at night?
      responses:
        - target: Resepsiyon hep açık.
          meaning: Reception’s always open.
        - target: Zili çalın.
          meaning: Ring the bell.
    where-park-car:
      intent: ask_hotel_parking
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
    ask-pool-hours:
      intent: ask_pool_hours
      target: Havuz kaça kadar açık?
      english: Until what time is the pool open?
      responses:
        - target: Akşam yediye kadar.
          meaning: Until seven in the evening.
        - target: Havuz bugün kapalı.
          meaning: The pool is closed today.
    ask-bike-storage:
      intent: ask_bike_storage
      target: Bisikletimi güvenle nereye bırakabilirim?
      english: Where can I leave my bike safely?
      responses:
        - target: Depoya koyabilirsiniz, kilitli.
          meaning: You can put it in the storeroom; it’s locked.
        - target: Maalesef kapalı yerimiz yok.
          meaning: I’m afraid we have nowhere indoors.
    ask-dry-clothes:
      intent: ask_dry_clothes
      target: Islak kıyafetleri ve botları nerede kurutabilirim?
      english: Where can I dry wet clothes and boots?
      responses:
        - target: Bize verin, biz kuruturuz.
          meaning: Give them to us and we’ll dry them.
        - target: Balkona asabilirsiniz.
          meaning: You can hang them on the balcony.
  Requests:
    clean-towels:
      intent: ask_more_towels
      target: Temiz havlu alabilir miyiz?
      english: Could we have clean towels?
      responses:
        - target: Odaya gönderiyorum.
          meaning: I’ll send some up.
        - target: Kaç tane lazım?
          meaning: How many do you need?
          answers:
            - target: '{count} tane.'
              english: '{count}.'
              slots: {count: count}
            - target: Bir tane yeter.
              english: One is enough.
    need-another-blanket:
      target: Bir battaniye daha lazım.
      english: We need another blanket.
      responses:
        - target: Dolapta var.
          meaning: There’s one in the wardrobe.
        - target: Yastık da ister misiniz?
          meaning: Would you like a pillow too?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    put-cot:
      intent: ask_cot
      target: Bebek yatağı koyabilir misiniz?
      english: Could you put in a cot?
      responses:
        - target: Akşama hazır olur.
          meaning: It’ll be ready by evening.
        - target: Maalesef kalmadı.
          meaning: I’m afraid there are none left.
    get-laundry-done:
      intent: ask_laundry_service
      target: Çamaşır yıkatabilir miyim?
      english: Can I get laundry done?
      responses:
        - target: Yarın teslim ederiz.
          meaning: We’ll return it tomorrow.
        - target: Karşıda bir yer var.
          meaning: There’s a place opposite.
    wake-six:
      intent: ask_wake_up_call
      target: Beni {time} uyandırır mısınız?
      english: Would you wake me {time}?
      slots: {time: at_time=06:00}
      responses:
        - target: Not aldım.
          meaning: I’ve made a note.
        - target: Hangi oda?
          meaning: Which room?
          answers:
            - target: Oda numaram {room}.
              english: My room number is {room}.
              slots: {room: room_number}
            - target: Bir bakayım.
              english: Let me check.
    ask-borrow-item:
      intent: ask_borrow_item
      target: Ödünç {item} alabilir miyim?
      english: Could I borrow {item}?
      slots: {item: borrowed_item}
      responses:
        - target: Tabii, odanıza gönderiyorum.
          meaning: Of course, I’ll send it to your room.
        - target: Maalesef bizde yok.
          meaning: I’m afraid we don’t have any.
    ask-medicine-fridge:
      intent: ask_medicine_fridge
      target: İlacımı buzdolabında saklar mısınız? Donmaması lazım.
      english: Could you keep my medicine in a fridge? It mustn’t freeze.
      responses:
        - target: Tabii, üstüne adınızı yazalım.
          meaning: Of course, let’s write your name on it.
        - target: Odanızda buzdolabı var.
          meaning: There’s a fridge in your room.
  Problems:
    theres-no-hot-water:
      intent: report_no_hot_water
      target: Sıcak su akmıyor.
      english: There’s no hot water.
      responses:
        - target: Biraz akıtın, gelir.
          meaning: Let it run and it’ll come.
        - target: Ustayı gönderiyorum.
          meaning: I’m sending the repair man.
    air-conditioning-isnt-working:
      intent: report_room_fault
      target: '{item} çalışmıyor.'
      english: '{item} isn’t working.'
      slots: {item: room_fixture}
      responses:
        - target: Oda numaranız kaç?
          meaning: What’s your room number?
          answers:
            - target: Oda numaram {room}.
              english: My room number is {room}.
              slots: {room: room_number}
            - target: Bir bakayım.
              english: Let me check.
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
      intent: report_key_fault
      target: Kartım kapıyı açmıyor.
      english: My card won’t open the door.
      responses:
        - target: Yenisini vereyim.
          meaning: I’ll give you a new one.
        - target: Oda numaranız kaç?
          meaning: What’s your room number?
          answers:
            - target: Oda numaram {room}.
              english: My room number is {room}.
              slots: {room: room_number}
            - target: Hatırlamıyorum.
              english: I don’t remember.
    toilets-blocked:
      target: Tuvalet tıkandı.
      english: The toilet’s blocked.
      responses:
        - target: Hemen birini yolluyorum.
          meaning: I’m sending someone now.
        - target: Size başka oda verelim.
          meaning: We’ll give you another room.
    its-very-noisy-change:
      intent: ask_change_room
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
    report-room-dirty:
      intent: report_room_dirty
      target: Oda temizlenmemiş.
      english: The room hasn’t been cleaned.
      responses:
        - target: Kusura bakmayın, hemen temizletiyorum.
          meaning: Sorry, I’ll have it cleaned now.
        - target: Bir saat içinde temizlenir.
          meaning: It’ll be cleaned within an hour.
    report-bed-bugs:
      intent: report_bed_bugs
      target: Odada tahtakurusu var.
      english: There are bedbugs in the room.
      responses:
        - target: Hemen odanızı değiştirelim.
          meaning: We’ll change your room at once.
        - target: Gösterir misiniz?
          meaning: Would you show me?
          answers:
            - target: Fotoğrafı burada.
              english: Here’s a photo.
            - target: Odaya gelin lütfen.
              english: Please come to the room.
    ask-send-someone:
      intent: ask_send_someone
      target: Bakması için birini gönderebilir misiniz?
      english: Could you send someone to look at it?
      responses:
        - target: Hemen birini gönderiyorum.
          meaning: I’ll send someone right away.
        - target: Usta ancak yarın gelebilir.
          meaning: The repairman can’t come until tomorrow.
    ask-keep-noise-down:
      intent: ask_keep_noise_down
      target: Biraz daha sessiz olur musunuz lütfen?
      english: Could you keep the noise down, please?
      responses:
        - target: Kusura bakmayın, dikkat ederiz.
          meaning: Sorry, we’ll be more careful.
        - target: Birazdan bitiyor.
          meaning: It’ll be over soon.
    report-lost-room-key:
      intent: report_lost_room_key
      target: Oda anahtarımı kaybettim.
      english: I’ve lost my room key.
      responses:
        - target: Oda numaranız kaç?
          meaning: What’s your room number?
          answers:
            - target: Oda numaram {room}.
              english: My room number is {room}.
              slots: {room: room_number}
            - target: Hatırlamıyorum.
              english: I don’t remember.
        - target: Sorun değil, yenisini vereyim.
          meaning: No problem, I’ll give you a new one.
  Leaving:
    when-must-vacate-room:
      intent: ask_checkout_time
      target: Odayı kaçta boşaltmalıyız?
      english: When must we vacate the room?
      responses:
        - target: On ikide.
          meaning: At twelve.
        - target: Bire kadar kalabilirsiniz.
          meaning: You can stay until one.
    stay-another-night:
      intent: ask_extra_night
      target: Bir gece daha kalabilir miyiz?
      english: Can we stay another night?
      responses:
        - target: Olur, aynı fiyata.
          meaning: Yes, at the same rate.
        - target: Yarın yerimiz yok.
          meaning: We’ve no room tomorrow.
    check-out:
      intent: check_out_hotel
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
          answers:
            - target: '{name} adına.'
              english: In the name of {name}.
              slots: {name: surname}
            - target: Şirket adına.
              english: In the company’s name.
        - target: Adresinizi yazar mısınız?
          meaning: Would you write your address?
          answers:
            - target: Tabii, yazayım.
              english: Of course, I’ll write it.
            - target: Rezervasyonda yazıyor.
              english: It’s on the booking.
    ask-leave-luggage:
      intent: ask_leave_luggage
      target: Bavulları {time} bırakabilir miyiz?
      english: Can we leave our cases {time}?
      slots: {time: until_time}
      responses:
        - target: Bagaj odasına koyalım.
          meaning: We’ll put them in the luggage room.
        - target: Kaç parça?
          meaning: How many pieces?
          answers:
            - target: '{count} tane.'
              english: '{count}.'
              slots: {count: count}
            - target: Sadece bu.
              english: Just this one.
    leave-our-cases-until:
      target: Bavulları akşama kadar bırakabilir miyiz?
      english: Can we leave our cases until evening?
      responses:
        - target: Bagaj odasına koyalım.
          meaning: We’ll put them in the luggage room.
        - target: Kaçta alırsınız?
          meaning: When will you collect them?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: about_time=18:00}
            - target: Henüz belli değil.
              english: It’s not decided yet.
    run-airport-shuttle:
      target: Havalimanına servisiniz var mı?
      english: Do you run an airport shuttle?
      responses:
        - target: Uçağınız kaçta?
          meaning: When’s your flight?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: at_time}
            - target: Bir bakayım.
              english: Let me check.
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
    ask-late-checkout:
      intent: ask_late_checkout
      answerInput: time
      target: Geç çıkış yapabilir miyiz?
      english: Can we check out later?
      responses:
        - target: İkiye kadar kalabilirsiniz.
          meaning: You can stay until two.
        - target: Maalesef odaya yeni misafir gelecek.
          meaning: I’m afraid new guests are due in the room.
