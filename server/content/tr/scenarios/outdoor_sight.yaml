note: >-
  Ancient sites and valleys have little shade or water, so start early and carry your own. Long trails are waymarked in red and white.
  Forests may be closed in summer because of fire risk, and drones are tightly regulated. Give sheepdogs a wide berth, and never take away a
  stone or potsherd.
sections:
  Arriving:
    on-foot-or-car:
      speakerRole: staff
      target: Yaya mısınız, araçla mı geldiniz?
      english: Are you on foot, or did you come by car?
      responses:
        - target: Yayayız.
          meaning: We’re on foot.
        - target: Araçla geldik.
          meaning: We came by car.
    ask-free-entry:
      intent: ask_free_entry
      target: Giriş ücretsiz mi?
      english: Is it free to go in?
      responses:
        - target: Evet, buyurun.
          meaning: Yes, go on in.
        - target: Hayır, bilet gişeden alınıyor.
          meaning: No, tickets are from the booth.
    ask-path-accessible:
      intent: ask_path_accessible
      target: Yol tekerlekli sandalyeye ya da bebek arabasına uygun mu?
      english: Is the path suitable for a wheelchair or a pushchair?
      responses:
        - target: İlk bölümü düz, sonrası taşlık.
          meaning: The first part is level, and then it’s stony.
        - target: Hayır, çok basamak var.
          meaning: No, there are many steps.
    ask-dogs-allowed:
      intent: ask_dogs_allowed
      target: Köpekle girilebiliyor mu?
      english: Are dogs allowed?
      responses:
        - target: Tasmalı olursa evet.
          meaning: Yes, on a lead.
        - target: Evcil hayvan almıyoruz.
          meaning: We don’t admit pets.
    gate-closing-soon:
      speakerRole: staff
      target: Kapı birazdan kapanacak.
      english: The gate will close soon.
      responses:
        - target: Kaç dakikamız var?
          meaning: How many minutes do we have?
        - target: Tamam, dönüyoruz.
          meaning: OK, we’re heading back.
  Views:
    ask-best-view:
      intent: ask_best_view
      target: En güzel manzara nereden görünüyor?
      english: Where’s the best view?
      responses:
        - target: Yukarıdaki seyir terasından.
          meaning: From the viewing terrace up there.
        - target: Biraz daha ilerleyin, solda.
          meaning: Go a little further; it’s on the left.
    ask-take-our-photo:
      intent: ask_take_our_photo
      target: Bir fotoğrafımızı çeker misiniz?
      english: Could you take a photo of us?
      responses:
        - target: Tabii, biraz yaklaşın.
          meaning: Of course, move in a little.
        - target: Yatay mı, dikey mi?
          meaning: Landscape or portrait?
          answers:
            - target: Yatay.
              english: Landscape.
            - target: Dikey.
              english: Portrait.
    ask-sunset-time:
      intent: ask_sunset_time
      target: Güneş kaçta batıyor?
      english: What time is sunset?
      responses:
        - target: Yedi buçuk gibi.
          meaning: At about half past seven.
        - target: Batmak üzere, acele edin.
          meaning: It’s about to set; hurry.
    ask-monument:
      intent: ask_monument
      target: Bu anıt nedir?
      english: What is this monument?
      responses:
        - target: Eski bir anıt mezar.
          meaning: It’s an ancient tomb.
        - target: Yanındaki panoda anlatılıyor.
          meaning: It’s explained on the board beside it.
    ask-drone:
      intent: ask_drone
      target: Burada dron uçurabilir miyim?
      english: May I fly a drone here?
      responses:
        - target: İzin belgesi olmadan olmaz.
          meaning: Not without a permit.
        - target: Hayır, burası uçuşa yasak bölge.
          meaning: No, this is a no-fly zone.
  Walking:
    stay-on-path:
      speakerRole: staff
      target: Patikadan ayrılmayın, kenara yaklaşmayın.
      english: Stay on the path and keep back from the edge.
      responses:
        - target: Tamam, dikkat ederiz.
          meaning: OK, we’ll be careful.
        - target: Yol kaygan mı?
          meaning: Is the path slippery?
    ask-trail-start:
      intent: ask_trail_start
      target: Yürüyüş yolu nereden başlıyor?
      english: Where does the path start?
      responses:
        - target: Tabelanın yanından, işaretleri takip edin.
          meaning: By the signpost; follow the waymarks.
        - target: Yol bugün kapalı.
          meaning: The path is closed today.
    ask-trail-difficulty:
      intent: ask_trail_difficulty
      target: Yürüyüş zor mu?
      english: Is it a difficult walk?
      responses:
        - target: Kolay, çocuklar bile yürüyor.
          meaning: It’s easy; even children do it.
        - target: Dik ve kaygan, sağlam ayakkabı lazım.
          meaning: It’s steep and slippery; you need sturdy shoes.
    ask-trail-length:
      intent: ask_trail_length
      target: Yürüyüş kaç saat sürüyor?
      english: How many hours is the walk?
      responses:
        - target: Gidiş dönüş iki saat.
          meaning: Two hours there and back.
        - target: Bir saat bile sürmez.
          meaning: It takes less than an hour.
    any-sheepdogs:
      target: Yolda çoban köpeği var mı?
      english: Are there sheepdogs on the way?
      responses:
        - target: Var, sürüye yaklaşmayın.
          meaning: Yes, don’t go near the flock.
        - target: Bu mevsimde yok.
          meaning: Not at this time of year.
    need-rescue-outdoors:
      intent: need_rescue_outdoors
      target: Mahsur kaldık, kurtarma ekibi lazım.
      english: We’re stuck and need rescuing.
      responses:
        - target: Olduğunuz yerde kalın, konumunuzu gönderin.
          meaning: Stay where you are and send your location.
        - target: Yaralı var mı?
          meaning: Is anyone hurt?
          answers:
            - target: Evet, yaralı var.
              english: Yes, someone is hurt.
            - target: Hayır, yaralı yok.
              english: No, nobody is hurt.
    ask-easy-route:
      intent: ask_easy_route
      target: Hangi parkurlar kolay?
      english: Which routes are easy?
      responses:
        - target: Haritada göstereyim.
          meaning: I’ll show you on the map.
        - target: Buradakilerin hepsi zor.
          meaning: All the ones here are difficult.
    ask-restrain-dog:
      intent: ask_restrain_dog
      target: Köpeğinizi tutar mısınız lütfen?
      english: Please hold on to your dog.
      responses:
        - target: Tabii, tutuyorum.
          meaning: Of course, I’ve got it.
        - target: Benim değil, sokak köpeği.
          meaning: It isn’t mine; it’s a street dog.
  Resting:
    no-fires:
      speakerRole: staff
      target: Burada ateş ve mangal yakmak yasak.
      english: Fires and barbecues are forbidden here.
      responses:
        - target: Anladım, yakmayacağız.
          meaning: I understand; we won’t light one.
        - target: Piknik alanı nerede?
          meaning: Where’s the picnic area?
    ask-refill-water:
      intent: ask_refill_water
      target: Şişemi nerede doldurabilirim?
      english: Where can I fill my bottle?
      responses:
        - target: İleride içme suyu çeşmesi var.
          meaning: There’s a drinking fountain further on.
        - target: Buranın suyu içilmez, büfeden alın.
          meaning: The water here isn’t drinkable; buy some at the kiosk.
    ask-picnic:
      intent: ask_picnic
      target: Burada piknik yapabilir miyiz?
      english: Can we have a picnic here?
      responses:
        - target: Olur ama ateş yakmayın.
          meaning: Yes, but don’t light a fire.
        - target: Sadece masaların olduğu yerde.
          meaning: Only where the tables are.
    ask-playground:
      intent: ask_playground
      target: Çocuk oyun alanı var mı?
      english: Is there a playground?
      responses:
        - target: Çay bahçesinin yanında.
          meaning: Next to the tea garden.
        - target: Burada yok.
          meaning: Not here.
    ask-shade-seat:
      intent: ask_shade_seat
      target: Gölgede oturacak bir yer var mı?
      english: Is there somewhere to sit in the shade?
      responses:
        - target: Ağaçların altında banklar var.
          meaning: There are benches under the trees.
        - target: Sadece girişteki kafede.
          meaning: Only in the café at the entrance.
    ask-safe-to-swim:
      intent: ask_safe_to_swim
      target: Burada yüzmek güvenli mi?
      english: Is it safe to swim here?
      responses:
        - target: Kıyıdan uzaklaşmazsanız evet.
          meaning: Yes, if you stay near the shore.
        - target: Hayır, akıntı çok güçlü.
          meaning: No, the current is very strong.
    hire-sun-loungers:
      intent: hire_sun_loungers
      target: '{loungers} ve bir şemsiye lütfen.'
      english: '{loungers} and a parasol, please.'
      slots: {loungers: lounger_count}
      responses:
        - target: İstediğiniz yere geçin.
          meaning: Take any spot you like.
        - target: Hepsi dolu, birazdan boşalır.
          meaning: They’re all taken; some will be free soon.
  Sports:
    ask-equipment-hire:
      intent: ask_equipment_hire
      target: Burada ekipman kiralayabilir miyim?
      english: Can I hire the equipment here?
      responses:
        - target: Evet, fiyatlar burada yazıyor.
          meaning: Yes, the prices are shown here.
        - target: Maalesef kiralama yapmıyoruz.
          meaning: I’m afraid we don’t hire things out.
    ask-beginner-suitable:
      intent: ask_beginner_suitable
      target: Yeni başlayanlar için uygun mu?
      english: Is it suitable for beginners?
      responses:
        - target: Evet, gayet kolay.
          meaning: Yes, it’s quite easy.
        - target: Hayır, tecrübe gerekiyor.
          meaning: No, you need experience.
    ask-lesson-in-english:
      intent: ask_lesson_in_english
      target: İngilizce konuşan bir hocayla ders ayarlayabilir miyim?
      english: Can I book a lesson in English?
      responses:
        - target: Tabii, hangi gün?
          meaning: Of course, which day?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: day}
            - target: Fark etmez.
              english: Any day is fine.
        - target: İngilizce bilen hocamız yok.
          meaning: We don’t have an instructor who speaks English.
    ask-bigger-boots:
      intent: ask_bigger_boots
      target: Bu botlar çok sıkıyor.
      english: These boots are too tight.
      responses:
        - target: Bir numara büyüğünü vereyim.
          meaning: I’ll give you the next size up.
        - target: Biraz gevşetelim.
          meaning: Let’s loosen them a little.
    ask-borrow-bike-pump:
      intent: ask_borrow_bike_pump
      target: Bisikletimin lastiği indi. Pompanız var mı?
      english: My bike has a flat tyre. Do you have a pump?
      responses:
        - target: Var, buyurun.
          meaning: Yes, here you are.
        - target: Yok, benzinliğe sorun.
          meaning: No; ask at the petrol station.
