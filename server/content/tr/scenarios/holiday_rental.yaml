note: >-
  Hosts must report every guest’s identity, so expect to show passports. Take your shoes off at the door, and ask whether toilet paper goes
  in the bin. Drinking water often comes in a large refillable bottle, a “damacana”, and hot water from a boiler called a “kombi” or from
  solar panels.
sections:
  Arriving:
    when-arriving:
      speakerRole: staff
      target: Kaç gibi gelirsiniz?
      english: About what time will you arrive?
      responses:
        - target: '{time}.'
          meaning: '{time}.'
          slots: {time: about_time}
        - target: Yola çıkınca yazarım.
          meaning: I’ll message when I set off.
    everyones-passport:
      speakerRole: staff
      target: Kalacak herkesin pasaportunu görmem gerekiyor.
      english: I need to see the passport of everyone staying.
      responses:
        - target: Buyurun, hepsi burada.
          meaning: Here they all are.
        - target: Diğerleri sonra gelecek.
          meaning: The others are coming later.
    state-arrival-time:
      intent: state_arrival_time
      target: '{time} orada oluruz.'
      english: We’ll arrive {time}.
      slots: {time: about_time}
      responses:
        - target: Tamam, sizi kapıda karşılarım.
          meaning: OK, I’ll meet you at the door.
        - target: O saatte yokum, anahtarı kutuya bırakırım.
          meaning: I’m away then; I’ll leave the key in the box.
    ask-collect-keys:
      intent: ask_collect_keys
      target: Anahtarları nereden alacağım?
      english: Where do I collect the keys?
      responses:
        - target: Kapının yanındaki şifreli kutudan.
          meaning: From the key safe by the door.
        - target: Alttaki bakkaldan.
          meaning: From the corner shop downstairs.
    ask-door-code:
      intent: ask_door_code
      target: Kapı şifresi ne?
      english: What’s the door code?
      responses:
        - target: Mesajla gönderiyorum.
          meaning: I’ll send it in a message.
        - target: Şifre yok, zile basın.
          meaning: There’s no code; ring the bell.
    ask-rental-steps:
      intent: ask_rental_steps
      target: Daireye çıkarken merdiven var mı?
      english: Are there any steps up to the flat?
      responses:
        - target: Üçüncü kat, asansör yok.
          meaning: It’s on the third floor, with no lift.
        - target: Yok, düz giriş.
          meaning: No, the entrance is level.
  In the flat:
    shoes-at-door:
      speakerRole: staff
      target: Ayakkabıları kapıda çıkarırsanız sevinirim.
      english: I’d be glad if you took your shoes off at the door.
      responses:
        - target: Tabii, çıkarırız.
          meaning: Of course we will.
        - target: Terlik var mı?
          meaning: Are there any slippers?
    ask-appliance-use:
      intent: ask_appliance_use
      target: '{appliance} nasıl çalışıyor?'
      english: How does {appliance} work?
      slots: {appliance: appliance}
      responses:
        - target: Gelin, göstereyim.
          meaning: Come, I’ll show you.
        - target: Size videosunu göndereyim.
          meaning: I’ll send you a video.
    order-drinking-water:
      target: Damacana suyu nasıl sipariş ederim?
      english: How do I order a large bottle of drinking water?
      responses:
        - target: Numara buzdolabının üstünde.
          meaning: The number is on the fridge.
        - target: Ben söylerim, kapıya getirirler.
          meaning: I’ll order it; they bring it to the door.
    paper-in-toilet:
      target: Tuvalete kâğıt atılıyor mu?
      english: Can paper go down the toilet?
      responses:
        - target: Hayır, çöp kovasına atın.
          meaning: No, put it in the bin.
        - target: Evet, sorun olmaz.
          meaning: Yes, that’s no problem.
    ask-rubbish-disposal:
      intent: ask_rubbish_disposal
      target: Çöpü nereye atıyoruz?
      english: Where does the rubbish go?
      responses:
        - target: Sokaktaki konteynere.
          meaning: In the big bin in the street.
        - target: Akşam kapının önüne koyun, görevli alır.
          meaning: Put it outside the door in the evening; the caretaker collects it.
    ask-leave-keys:
      intent: ask_leave_keys
      target: Anahtarları nereye bırakayım?
      english: Where do I leave the keys?
      responses:
        - target: Masaya bırakıp kapıyı çekin.
          meaning: Leave them on the table and pull the door shut.
        - target: Ben gelip alırım.
          meaning: I’ll come and collect them.
    ask-barbecue-allowed:
      intent: ask_barbecue_allowed
      target: Burada mangal yapabilir miyiz?
      english: Can we have a barbecue here?
      responses:
        - target: Evet, ama sadece mangal alanında.
          meaning: Yes, but only in the barbecue area.
        - target: Hayır, ateş yakmak yasak.
          meaning: No, lighting fires is forbidden.
    ask-deposit-return:
      intent: ask_deposit_return
      target: Depozitoyu ne zaman geri alırım?
      english: When do I get the deposit back?
      responses:
        - target: Çıkışta, kontrolden sonra.
          meaning: When you leave, after the inspection.
        - target: Birkaç gün içinde kartınıza yatar.
          meaning: It’ll be back on your card within a few days.
  Problems:
    everything-all-right:
      speakerRole: staff
      target: Evde her şey yolunda mı?
      english: Is everything all right in the flat?
      responses:
        - target: Evet, çok rahatız.
          meaning: Yes, we’re very comfortable.
        - target: '{item} çalışmıyor.'
          meaning: '{item} isn’t working.'
          slots: {item: room_fixture}
    report-power-cut:
      intent: report_power_cut
      target: Elektrik yok.
      english: There’s no electricity.
      responses:
        - target: Sigorta atmış olabilir, kutusu girişte.
          meaning: A fuse may have tripped; the box is in the hall.
        - target: Bütün mahallede kesinti var.
          meaning: There’s a cut in the whole neighbourhood.
    report-water-leak:
      intent: report_water_leak
      target: Su kaçağı var.
      english: There’s a water leak.
      responses:
        - target: Vanayı kapatın, tesisatçı gönderiyorum.
          meaning: Turn off the stopcock; I’m sending a plumber.
        - target: Nereden akıyor?
          meaning: Where is it coming from?
          answers:
            - target: Lavabonun altından.
              english: From under the sink.
            - target: Tavandan.
              english: From the ceiling.
    report-blocked-toilet:
      intent: report_blocked_toilet
      target: Tuvalet tıkalı.
      english: The toilet is blocked.
      responses:
        - target: Sifonu çekmeyin, usta geliyor.
          meaning: Don’t flush; a repair man is coming.
        - target: Banyoda pompa var.
          meaning: There’s a plunger in the bathroom.
    report-gas-smell:
      intent: report_gas_smell
      target: Gaz kokusu alıyorum.
      english: I can smell gas.
      responses:
        - target: Elektrik düğmelerine dokunmayın, camları açıp dışarı çıkın.
          meaning: Don’t touch any switches; open the windows and get out.
        - target: Hemen çıkın, dışarıdan yüz on ikiyi arayın.
          meaning: Get out now and ring 112 from outside.
    report-locked-out:
      intent: report_locked_out
      target: Kapıda kaldım, anahtar içeride.
      english: I’m locked out; the key is inside.
      responses:
        - target: Yedek anahtarı getiriyorum.
          meaning: I’m bringing the spare key.
        - target: Çilingir çağırmamız lazım.
          meaning: We need to call a locksmith.
  Hostels and campsites:
    ask-dorm-bed:
      intent: ask_dorm_bed
      target: Ortak odada boş yatak var mı?
      english: Do you have a bed in a dorm?
      responses:
        - target: Var, kaç gece?
          meaning: Yes. How many nights?
          answers:
            - target: '{nights}.'
              english: '{nights}.'
              slots: {nights: night_count}
            - target: Henüz belli değil.
              english: It’s not decided yet.
        - target: Sadece özel oda kaldı.
          meaning: Only private rooms are left.
    ask-female-dorm:
      intent: ask_female_dorm
      target: Sadece kadınların kaldığı bir oda var mı?
      english: Is there a women-only dorm?
      responses:
        - target: Var, dört kişilik.
          meaning: Yes, with four beds.
        - target: Odalarımız karma.
          meaning: Our dorms are mixed.
    ask-use-kitchen:
      intent: ask_use_kitchen
      target: Mutfağı kullanabilir miyim?
      english: Can I use the kitchen?
      responses:
        - target: Tabii, bulaşığınızı yıkayın yeter.
          meaning: Of course, just wash up afterwards.
        - target: Mutfak sadece personel için.
          meaning: The kitchen is for staff only.
    ask-camping-pitch:
      intent: ask_camping_pitch
      target: Çadır için yeriniz var mı?
      english: Do you have a pitch for a tent?
      responses:
        - target: Var, kaç kişisiniz?
          meaning: Yes. How many are you?
          answers:
            - target: '{people}.'
              english: '{people}.'
              slots: {people: people_count}
            - target: Sadece ben.
              english: Just me.
        - target: Bu gece doluyuz.
          meaning: We’re full tonight.
    ask-campervan-pitch:
      intent: ask_campervan_pitch
      target: Karavan için elektrikli yeriniz var mı?
      english: Do you have a campervan pitch with electricity?
      responses:
        - target: Var, su da dahil.
          meaning: Yes, with water included.
        - target: Yer var ama elektrik yok.
          meaning: There’s a pitch, but no electricity.
    ask-launderette:
      intent: ask_launderette
      target: Çamaşırlarımı nerede yıkayabilirim?
      english: Where can I wash my clothes?
      responses:
        - target: Alt katta makine var.
          meaning: There’s a machine downstairs.
        - target: Köşedeki çamaşırhane kiloyla yıkıyor.
          meaning: The laundry on the corner washes by the kilo.
    ask-showers:
      intent: ask_showers
      target: Duşlar nerede?
      english: Where are the showers?
      responses:
        - target: Tuvaletlerin yanında.
          meaning: Next to the toilets.
        - target: Maalesef duş yok.
          meaning: I’m afraid there are no showers.
    ask-camper-service:
      intent: ask_camper_service
      target: Karavanın tuvaletini nerede boşaltıp su doldurabilirim?
      english: Where can I empty the camper’s toilet and fill up with water?
      responses:
        - target: Girişin yanında yeri var.
          meaning: There’s a place for it by the entrance.
        - target: Su var ama boşaltma yeri yok.
          meaning: There’s water, but nowhere to empty it.
    ask-overnight-parking:
      intent: ask_overnight_parking
      target: Gece burada karavanda kalabilir miyiz?
      english: Can we stay here overnight in the camper?
      responses:
        - target: Evet, kalabilirsiniz.
          meaning: Yes, you can stay.
        - target: Burada yasak, kamp alanına gidin.
          meaning: It’s not allowed here; go to a campsite.
