note: >-
  An attendant fills the tank, and you usually pay inside by pump or number plate. “Benzin” is petrol, “motorin” is diesel and “otogaz” is
  LPG. Most tolls are collected through an HGS windscreen tag. After a crash, call 112 if anyone is hurt, and ring the hire firm before you
  move the car or sign a form.
sections:
  Fuel and charging:
    how-much-fuel:
      speakerRole: staff
      target: Ne kadarlık olsun?
      english: How much fuel would you like?
      responses:
        - target: Depoyu doldurun.
          meaning: Fill the tank.
        - target: '{amount}.'
          meaning: '{amount}.'
          slots: {amount: lira_amount=1000}
    petrol-or-diesel:
      speakerRole: staff
      target: Benzin mi, motorin mi?
      english: Petrol or diesel?
      responses:
        - target: Benzin.
          meaning: Petrol.
        - target: Motorin.
          meaning: Diesel.
    ask-petrol-station:
      intent: ask_petrol_station
      target: En yakın benzinlik nerede?
      english: Where’s the nearest petrol station?
      responses:
        - target: Beş kilometre ileride, sağda.
          meaning: Five kilometres on, on the right.
        - target: Bu yolda yok, geri dönün.
          meaning: There’s none on this road; go back.
    fill-up-petrol:
      intent: fill_up_petrol
      target: Depoyu benzinle doldurun lütfen.
      english: Fill it up with petrol, please.
      responses:
        - target: Depo kapağını açın lütfen.
          meaning: Open the fuel flap, please.
        - target: Camları sileyim mi?
          meaning: Shall I clean the windows?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Gerek yok, sağ olun.
              english: No need, thanks.
    buy-diesel:
      intent: buy_diesel
      target: Depoyu motorinle doldurun lütfen.
      english: Fill it up with diesel, please.
      responses:
        - target: Tamam, motoru kapatın.
          meaning: OK, switch off the engine.
        - target: Motorin yan pompada.
          meaning: Diesel is at the next pump.
    pay-for-pump:
      intent: pay_for_pump
      target: '{number} numaralı pompa lütfen.'
      english: Pump number {number}, please.
      slots: {number: pump_number}
      responses:
        - target: İki bin lira tuttu.
          meaning: It comes to two thousand lira.
        - target: Plakanız nedir?
          meaning: What’s your number plate?
          answers:
            - target: Yazayım.
              english: I’ll write it down.
            - target: Bir bakayım.
              english: Let me check.
    ask-ev-charger:
      intent: ask_ev_charger
      target: Elektrikli arabayı nerede şarj edebilirim?
      english: Where can I charge an electric car?
      responses:
        - target: Arkada şarj istasyonu var, uygulamayla çalışıyor.
          meaning: There’s a charger at the back; it works with an app.
        - target: En yakını alışveriş merkezinde.
          meaning: The nearest is at the shopping centre.
    check-tyre-pressure:
      target: Lastiklerin havasına bakar mısınız?
      english: Would you check the tyre pressures?
      responses:
        - target: Hava pompasının yanına çekin.
          meaning: Pull up by the air pump.
        - target: Pompa bozuk, ileride lastikçi var.
          meaning: The pump is broken; there’s a tyre shop further on.
  On the road:
    licence-and-registration:
      speakerRole: staff
      target: Ehliyet ve ruhsat lütfen.
      english: Your licence and vehicle registration, please.
      responses:
        - target: Buyurun, araç kiralık.
          meaning: Here you are; it’s a hire car.
        - target: Torpidoda, çıkarayım.
          meaning: It’s in the glovebox; I’ll get it out.
    ask-road-to:
      intent: ask_road_to
      target: Bu yol {destination} gider mi?
      english: Is this the road {destination}?
      slots: {destination: to_city}
      responses:
        - target: Evet, düz devam edin.
          meaning: Yes, keep straight on.
        - target: Hayır, ilk kavşaktan geri dönün.
          meaning: No, turn back at the first junction.
    ask-toll-payment:
      intent: ask_toll_payment
      target: Geçiş ücretini nasıl ödeyeceğim?
      english: How do I pay the toll?
      responses:
        - target: Camdaki etiketten otomatik çekiliyor.
          meaning: It’s taken automatically from the windscreen tag.
        - target: Bu gişede nakit ya da kart olur.
          meaning: This booth takes cash or cards.
    ask-restricted-zone:
      intent: ask_restricted_zone
      target: Merkeze arabayla girebilir miyim?
      english: Am I allowed to drive into the centre?
      responses:
        - target: Girebilirsiniz ama sokaklar çok dar.
          meaning: You can, but the streets are very narrow.
        - target: Hayır, trafiğe kapalı.
          meaning: No, it’s closed to traffic.
    need-snow-chains:
      intent: ask_snow_chains
      target: Bu yolda zincir gerekiyor mu?
      english: Do I need snow chains on this road?
      responses:
        - target: Evet, zincirsiz geçemezsiniz.
          meaning: Yes, you can’t get through without them.
        - target: Yol açık, kış lastiği yeter.
          meaning: The road is clear; winter tyres are enough.
    ask-road-open:
      intent: ask_road_open
      target: Yol açık mı?
      english: Is the road open?
      responses:
        - target: Açık, geçebilirsiniz.
          meaning: It’s open; you can get through.
        - target: Kapalı, başka yoldan gidin.
          meaning: It’s closed; go another way.
  Parking:
    leave-the-key:
      speakerRole: staff
      target: Anahtarı bırakın, biz park ederiz.
      english: Leave the key and we’ll park it.
      responses:
        - target: Tamam, fiş verir misiniz?
          meaning: OK, would you give me a ticket?
        - target: Kendim park edeyim.
          meaning: I’d rather park it myself.
    ask-park-here:
      intent: ask_park_here
      target: Buraya park edebilir miyim?
      english: Can I park here?
      responses:
        - target: Olur, ne kadar kalacaksınız?
          meaning: Yes. How long will you stay?
          answers:
            - target: '{hours}.'
              english: '{hours}.'
              slots: {hours: hour_count}
            - target: Sabaha kadar.
              english: Until morning.
        - target: Hayır, buradan çekerler.
          meaning: No, they’ll tow it from here.
    ask-parking-payment:
      intent: ask_parking_payment
      target: Park ücretini nereye ödeyeceğim?
      english: Where do I pay for parking?
      responses:
        - target: Çıkarken görevliye.
          meaning: To the attendant as you leave.
        - target: Burası ücretsiz.
          meaning: It’s free here.
    ask-disabled-parking:
      intent: ask_disabled_parking
      target: Engelli park yeri var mı?
      english: Is there a disabled parking space?
      responses:
        - target: Girişin yanında, kartınızı cama koyun.
          meaning: By the entrance; put your badge in the windscreen.
        - target: Var ama şu an dolu.
          meaning: There is, but it’s taken.
    report-car-towed:
      intent: report_car_towed
      target: Galiba arabam çekilmiş.
      english: I think my car has been towed away.
      responses:
        - target: Nereye park etmiştiniz?
          meaning: Where had you parked?
          answers:
            - target: Tam buraya.
              english: Right here.
            - target: Haritada göstereyim.
              english: I’ll show you on the map.
        - target: Trafik polisi hangi otoparkta olduğunu söyler.
          meaning: The traffic police will tell you which pound it’s in.
    ask-move-car:
      intent: ask_move_car
      target: Arabanızı çeker misiniz? Çıkamıyorum.
      english: Could you move your car? I can’t get out.
      responses:
        - target: Pardon, hemen çekiyorum.
          meaning: Sorry, I’ll move it right away.
        - target: O araba benim değil.
          meaning: That isn’t my car.
  Breakdowns and accidents:
    report-breakdown:
      intent: report_breakdown
      target: Arabam bozuldu.
      english: My car has broken down.
      responses:
        - target: Neredesiniz?
          meaning: Where are you?
          answers:
            - target: Konum göndereyim.
              english: I’ll send my location.
            - target: '{destination} giden yoldayım.'
              english: I’m on the road {destination}.
              slots: {destination: to_city}
        - target: Çekici gönderiyoruz.
          meaning: We’re sending a tow truck.
    report-flat-tyre:
      intent: report_flat_tyre
      target: Lastiğim patladı.
      english: I have a flat tyre.
      responses:
        - target: Stepneniz var mı?
          meaning: Do you have a spare wheel?
          answers:
            - target: Evet, bagajda.
              english: Yes, in the boot.
            - target: Hayır.
              english: No.
        - target: Lastikçiyi çağırayım.
          meaning: I’ll call the tyre fitter.
    report-flat-battery:
      intent: report_flat_battery
      target: Akü bitti.
      english: The car battery is flat.
      responses:
        - target: Kablom var, takviye yapalım.
          meaning: I have leads; let’s jump-start it.
        - target: Akünün değişmesi lazım.
          meaning: The battery needs replacing.
    report-car-part-fault:
      intent: report_car_part_fault
      target: '{part} ile ilgili bir sorun var.'
      english: There’s a problem with {part}.
      slots: {part: car_part}
      responses:
        - target: Kenara çekin, bakalım.
          meaning: Pull over and we’ll look.
        - target: Sanayide bir ustaya gösterin.
          meaning: Show it to a mechanic in the repair district.
    report-wrong-fuel:
      intent: report_wrong_fuel
      target: Depoya yanlış yakıt koydum.
      english: I’ve put in the wrong fuel.
      responses:
        - target: Sakın motoru çalıştırmayın.
          meaning: Whatever you do, don’t start the engine.
        - target: Depoyu boşaltmak gerekiyor.
          meaning: The tank needs draining.
    report-minor-collision:
      intent: report_minor_collision
      target: Trafik kazası geçirdim. Yaralı yok.
      english: I’ve had a car accident. Nobody is hurt.
      responses:
        - target: Araçları çekmeden fotoğraf çekin.
          meaning: Take photos before moving the cars.
        - target: Kaza tespit tutanağı dolduralım.
          meaning: Let’s fill in an accident report form.
    ask-driver-details:
      intent: ask_driver_details
      target: Adınızı ve sigorta bilgilerinizi alabilir miyim?
      english: May I have your name and insurance details?
      responses:
        - target: Buyurun, fotoğrafını çekin.
          meaning: Here, take a photo of them.
        - target: Polisi bekleyelim.
          meaning: Let’s wait for the police.
    report-keys-locked-in:
      intent: report_keys_locked_in
      target: Araba kilitlendi, anahtar içinde kaldı.
      english: I’ve locked the keys in the car.
      responses:
        - target: Çilingir çağıralım.
          meaning: Let’s call a locksmith.
        - target: Yedek anahtarınız var mı?
          meaning: Do you have a spare key?
          answers:
            - target: Hayır.
              english: No.
            - target: Yanımda değil.
              english: I don’t have it with me.
