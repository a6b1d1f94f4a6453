note: >-
  A city ferry is a “vapur”, a car ferry a “feribot”, an excursion boat a “tekne” and a cable car a “teleferik”. City ferries take the local
  travel card, and piers are often signed by destination. Strong wind or fog can stop boats and cable cars, so check the last return before
  you set out.
sections:
  At the pier:
    foot-passenger-or-vehicle:
      speakerRole: staff
      target: Yaya mı, araçlı mı?
      english: On foot or with a vehicle?
      responses:
        - target: Yaya, {people}.
          meaning: On foot, {people}.
          slots: {people: people_count}
        - target: Arabayla.
          meaning: With a car.
    sailings-cancelled:
      speakerRole: staff
      target: Hava yüzünden seferler iptal.
      english: Services are cancelled because of the weather.
      responses:
        - target: Başka nasıl gidebilirim?
          meaning: How else can I get there?
        - target: Bileti iade edebilir miyim?
          meaning: Can I get a refund?
    buy-ferry-tickets:
      intent: buy_ferry_tickets
      target: İlk sefere {tickets} lütfen.
      english: '{tickets} for the next boat, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Nereye?
          meaning: Where to?
          answers:
            - target: '{destination}.'
              english: '{destination}.'
              slots: {destination: to_pier}
            - target: Son iskeleye.
              english: To the last pier.
        - target: Bilet yok, ulaşım kartıyla geçiliyor.
          meaning: There are no tickets; you use a travel card.
    ask-next-boat:
      intent: ask_next_boat
      target: Bir sonraki vapur kaçta?
      english: When’s the next boat?
      responses:
        - target: İkiyi yirmi geçe.
          meaning: At twenty past two.
        - target: Bugün başka sefer yok.
          meaning: There are no more today.
    ask-boat-pier:
      intent: ask_boat_pier
      target: Vapur hangi iskeleden kalkıyor?
      english: Which pier does the boat leave from?
      responses:
        - target: İki numaralı iskeleden.
          meaning: From pier two.
        - target: Buradan, kapılar birazdan açılır.
          meaning: From here; the gates will open shortly.
    confirm-boat-destination:
      intent: confirm_boat_destination
      target: Bu gemi {destination} gidiyor mu?
      english: Does this boat go {destination}?
      slots: {destination: to_pier}
      responses:
        - target: Evet, binin.
          meaning: Yes, get on.
        - target: Hayır, gişeye sorun.
          meaning: No, ask at the ticket window.
    ask-crossing-duration:
      intent: ask_crossing_duration
      target: Karşıya geçmek kaç dakika sürüyor?
      english: How many minutes is the crossing?
      responses:
        - target: Yirmi dakika.
          meaning: Twenty minutes.
        - target: Bir buçuk saat kadar.
          meaning: About an hour and a half.
    ask-car-on-ferry:
      intent: ask_car_on_ferry
      target: Feribota arabayla binebilir miyim?
      english: Can I take a car on the ferry?
      responses:
        - target: Evet, araç sırasına girin.
          meaning: Yes, join the vehicle queue.
        - target: Bu sefer sadece yolcu alıyor.
          meaning: This sailing takes passengers only.
    ask-boat-trip:
      intent: ask_boat_trip
      target: Bugün tekne turu var mı?
      english: Is there a boat trip today?
      responses:
        - target: Var, on buçukta kalkıyor.
          meaning: Yes, it leaves at half past ten.
        - target: Bugün rüzgâr var, çıkmıyoruz.
          meaning: It’s windy today; we aren’t going out.
    ask-last-boat:
      intent: ask_last_boat
      target: Dönüşte son vapur kaçta?
      english: When’s the last boat back?
      responses:
        - target: Akşam dokuzda.
          meaning: At nine in the evening.
        - target: Kışın erken bitiyor, tarifeye bakın.
          meaning: They finish early in winter; check the timetable.
    ask-board-with-wheelchair:
      intent: ask_board_with_wheelchair
      target: Tekerlekli sandalyeyle binebilir miyim?
      english: Can I get on with a wheelchair?
      responses:
        - target: Evet, görevli rampayı koyar.
          meaning: Yes, the attendant will put the ramp down.
        - target: Sadece katlanıyorsa.
          meaning: Only if it folds.
  On board:
    tea-on-board:
      speakerRole: staff
      target: Çay, tost isteyen var mı?
      english: Anyone for tea or a toastie?
      responses:
        - target: '{teas} lütfen.'
          meaning: '{teas}, please.'
          slots: {teas: tea_count}
        - target: Hayır, sağ olun.
          meaning: No, thanks.
    ask-sea-rough:
      intent: ask_sea_rough
      target: Bugün deniz dalgalı mı?
      english: Is the sea rough today?
      responses:
        - target: Hayır, çarşaf gibi.
          meaning: No, it’s as smooth as glass.
        - target: Lodos var, biraz sallar.
          meaning: There’s a south-westerly; it’ll roll a bit.
    ask-sit-on-deck:
      intent: ask_sit_on_deck
      target: Güvertede oturabilir miyiz?
      english: Can we sit out on deck?
      responses:
        - target: Tabii, üst kat açık.
          meaning: Of course, the upper deck is open.
        - target: Bu havada dışarı çıkmak yasak.
          meaning: You can’t go outside in this weather.
    report-seasick:
      intent: report_seasick
      target: Beni deniz tuttu.
      english: I feel seasick.
      responses:
        - target: Ortaya oturup ufka bakın.
          meaning: Sit in the middle and look at the horizon.
        - target: Poşet getireyim.
          meaning: I’ll bring a bag.
    ask-life-jackets:
      intent: ask_life_jackets
      target: Can yelekleri nerede?
      english: Where are the life jackets?
      responses:
        - target: Koltukların altında.
          meaning: Under the seats.
        - target: Şu dolapta, çocuk boyu da var.
          meaning: In that locker; there are children’s sizes too.
  Cable cars:
    one-way-or-return:
      speakerRole: staff
      target: Tek yön mü, gidiş dönüş mü?
      english: One way or return?
      responses:
        - target: Gidiş dönüş.
          meaning: Return.
        - target: Tek yön, yürüyerek ineceğiz.
          meaning: One way; we’ll walk down.
    ask-cable-car-running:
      intent: ask_cable_car_running
      target: Teleferik çalışıyor mu?
      english: Is the cable car running?
      responses:
        - target: Evet, sürekli kalkıyor.
          meaning: Yes, it leaves continuously.
        - target: Rüzgâr yüzünden durduruldu.
          meaning: It’s been stopped because of the wind.
    buy-cable-car-return:
      intent: buy_cable_car_return
      target: Zirveye {tickets} lütfen.
      english: '{tickets} to the top, please.'
      slots: {tickets: return_count}
      responses:
        - target: Buyurun, dönüş için saklayın.
          meaning: Here you are; keep your ticket for the way back.
        - target: Bugün sadece ara istasyona kadar çıkıyor.
          meaning: It only goes as far as the middle station today.
    buy-cable-car-single:
      intent: buy_cable_car_single
      target: Sadece çıkış için bir bilet lütfen.
      english: One way up, please.
      responses:
        - target: Buyurun, hava kararmadan inin.
          meaning: Here you are; come down before dark.
        - target: Sadece gidiş dönüş satıyoruz.
          meaning: We only sell returns.
    ask-view-at-top:
      intent: ask_view_at_top
      target: Yukarıda hava açık mı?
      english: Is it clear at the top?
      responses:
        - target: Açık ama serin.
          meaning: Clear, but chilly.
        - target: Sis var, bir şey görünmüyor.
          meaning: It’s foggy; you can’t see a thing.
    ask-last-ride-down:
      intent: ask_last_ride_down
      target: Son iniş saat kaçta?
      english: When’s the last ride down?
      responses:
        - target: Altıda, geç kalmayın.
          meaning: At six; don’t be late.
        - target: Rüzgâr artarsa erken kapatırız.
          meaning: We’ll close early if the wind picks up.
    buy-ski-pass:
      intent: buy_ski_pass
      target: '{duration} skipass lütfen.'
      english: A ski pass for {duration}, please.
      slots: {duration: duration_adjective=three_days}
      responses:
        - target: Buyurun, kart depozitosu ayrı.
          meaning: Here you are; the card deposit is extra.
        - target: Sadece günlük satıyoruz.
          meaning: We only sell day passes.
