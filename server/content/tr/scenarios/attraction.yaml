note: >-
  A full-price ticket is “tam” and a reduced one “indirimli”. Foreign visitors often pay a different price from residents, so check which
  list applies. Expect a bag scanner at the entrance, and carry identification, including proof of children’s ages.
sections:
  Tickets:
    how-many-people:
      speakerRole: staff
      target: Kaç kişi olacak?
      english: For how many people?
      responses:
        - target: '{people}.'
          meaning: '{people}.'
          slots: {people: people_count}
        - target: '{adults}, {children}.'
          meaning: '{adults} and {children}.'
          slots: {adults: adult_count, children: child_count}
    which-session:
      speakerRole: staff
      target: Hangi seansı istersiniz?
      english: Which session would you like?
      responses:
        - target: İlk seansı.
          meaning: The first one.
        - target: '{time}.'
          meaning: '{time}.'
          slots: {time: about_time}
    buy-family-tickets:
      intent: buy_family_tickets
      target: '{adults}, {children} lütfen.'
      english: '{adults} and {children}, please.'
      slots: {adults: adult_count, children: child_count}
      responses:
        - target: Çocuk bileti için kimlik görmem lazım.
          meaning: I need to see ID for a child’s ticket.
        - target: Buyurun, iyi eğlenceler.
          meaning: Here you are; have fun.
    ask-tickets-available:
      intent: ask_tickets_available
      target: Bilet kaldı mı?
      english: Are there any tickets left?
      responses:
        - target: Hangi gün için?
          meaning: For which day?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day}
            - target: Fark etmez.
              english: It doesn’t matter.
        - target: Maalesef hepsi satıldı.
          meaning: I’m afraid they’re sold out.
    ask-family-ticket:
      intent: ask_family_ticket
      target: Aile bileti var mı?
      english: Is there a family ticket?
      responses:
        - target: Var, iki yetişkin ve iki çocuk için.
          meaning: Yes, for two adults and two children.
        - target: Yok ama çocuklar indirimli.
          meaning: No, but children pay less.
    collect-booked-tickets:
      intent: collect_booked_tickets
      target: Ayırttığım biletleri almaya geldim.
      english: I’m here to collect my tickets.
      responses:
        - target: Kimin adına?
          meaning: In what name?
          answers:
            - target: '{name} adına.'
              english: In the name of {name}.
              slots: {name: surname}
            - target: Onay mesajı burada.
              english: Here’s the confirmation.
        - target: Bilete gerek yok, kodu okutun.
          meaning: You don’t need a ticket; scan the code.
    ask-fast-track:
      intent: ask_fast_track
      target: Sıra beklemeden geçiş bileti var mı?
      english: Is there a fast-track ticket?
      responses:
        - target: Var, ek ücretle.
          meaning: Yes, for an extra charge.
        - target: Yok, herkes aynı sıraya giriyor.
          meaning: No, everyone joins the same queue.
  Going in:
    open-your-bag:
      speakerRole: staff
      target: Çantanızı açar mısınız?
      english: Would you open your bag?
      responses:
        - target: Tabii, buyurun.
          meaning: Of course, here.
        - target: İçinde ilaçlarım var.
          meaning: My medicines are in it.
    ask-right-queue:
      intent: ask_right_queue
      target: Giriş sırası bu mu?
      english: Is this the queue to get in?
      responses:
        - target: Evet, sonu burası.
          meaning: Yes, this is the end.
        - target: Hayır, bu bilet sırası.
          meaning: No, this is the ticket queue.
    ask-height-limit:
      intent: ask_height_limit
      answerInput: number
      target: Boy ya da yaş sınırı var mı?
      english: Is there a height or age limit?
      responses:
        - target: En az yüz yirmi santim.
          meaning: At least a hundred and twenty centimetres.
        - target: Yanında yetişkin varsa sınır yok.
          meaning: There’s no limit with an adult.
    ask-bring-food:
      intent: ask_bring_food
      target: İçeri kendi yiyeceğimizi getirebilir miyiz?
      english: Can we bring our own food in?
      responses:
        - target: Sadece su ve bebek maması.
          meaning: Only water and baby food.
        - target: Evet, bahçede yiyebilirsiniz.
          meaning: Yes, you can eat in the garden.
    ask-lift-to-top:
      intent: ask_lift_to_top
      target: En üste asansör çıkıyor mu?
      english: Is there a lift to the top?
      responses:
        - target: Evet, en üste kadar.
          meaning: Yes, right to the top.
        - target: Son katlar merdivenle.
          meaning: The last floors are by stairs.
  Shows:
    ask-show-start:
      intent: ask_show_start
      target: Saat kaçta başlıyor?
      english: What time does it start?
      responses:
        - target: Sekizde, kapılar yedide açılıyor.
          meaning: At eight; doors open at seven.
        - target: Başlamak üzere.
          meaning: It’s about to start.
    ask-show-end:
      intent: ask_show_end
      target: Saat kaçta bitiyor?
      english: What time does it finish?
      responses:
        - target: On buçuk gibi.
          meaning: At about half past ten.
        - target: Yaklaşık bir saat sürüyor.
          meaning: It lasts about an hour.
    ask-find-seat:
      intent: ask_find_seat
      target: Bu koltuklar nerede?
      english: Where are these seats?
      responses:
        - target: Beşinci sıra, ortada.
          meaning: Row five, in the middle.
        - target: Numara yok, istediğiniz yere oturun.
          meaning: They aren’t numbered; sit where you like.
    ask-feeding-time:
      intent: ask_feeding_time
      target: Hayvanlar saat kaçta besleniyor?
      english: When are the animals fed?
      responses:
        - target: Saat ikide.
          meaning: At two.
        - target: Bugünkü besleme bitti.
          meaning: Today’s feeding is over.
  Facilities:
    want-your-photo:
      speakerRole: staff
      target: Fotoğrafınızı satın almak ister misiniz?
      english: Would you like to buy your photo?
      responses:
        - target: Fiyatı ne kadar?
          meaning: How much is it?
        - target: Hayır, teşekkürler.
          meaning: No, thank you.
    ask-wheelchair-spaces:
      intent: ask_wheelchair_spaces
      target: Tekerlekli sandalye için ayrılmış yer var mı?
      english: Do you have wheelchair spaces?
      responses:
        - target: Var, refakatçi koltuğu da yanında.
          meaning: Yes, with a companion’s seat alongside.
        - target: Maalesef hepsi dolu.
          meaning: I’m afraid they’re all taken.
    ask-hearing-loop:
      intent: ask_hearing_loop
      target: İşitme cihazları için indüksiyon döngü sistemi var mı?
      english: Is there a hearing loop?
      responses:
        - target: Yok ama sizi öne oturtabiliriz.
          meaning: No, but we can seat you at the front.
        - target: Teknik ekibe sorayım.
          meaning: I’ll ask the technical staff.
    ask-quiet-space:
      intent: ask_quiet_space
      target: Dinlenebileceğimiz sessiz bir yer var mı?
      english: Is there somewhere quiet to take a break?
      responses:
        - target: Arka taraf daha sakin.
          meaning: It’s calmer at the back.
        - target: Dışarı çıkıp tekrar girebilirsiniz.
          meaning: You can go out and come back in.
    ask-gift-shop:
      intent: ask_gift_shop
      target: Hediyelik eşya mağazası nerede?
      english: Where’s the gift shop?
      responses:
        - target: Çıkışın hemen önünde.
          meaning: Just before the exit.
        - target: Burada mağaza yok.
          meaning: There’s no shop here.
    ask-first-aid:
      intent: ask_first_aid
      target: İlk yardım noktası nerede?
      english: Where’s the first aid point?
      responses:
        - target: Revir girişin yanında.
          meaning: The first aid room is by the entrance.
        - target: Burada kalın, sağlık görevlisini çağırıyorum.
          meaning: Stay here; I’m calling the medic.
    ask-changing-rooms:
      intent: ask_changing_rooms
      target: Soyunma odaları nerede?
      english: Where are the changing rooms?
      responses:
        - target: Koridorun sonunda, sağda.
          meaning: At the end of the corridor, on the right.
        - target: Alt katta.
          meaning: Downstairs.
