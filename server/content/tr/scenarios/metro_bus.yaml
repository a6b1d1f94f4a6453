note: >-
  Each city has its own travel card, and city buses rarely take cash. A dolmuş is a shared minibus where you pass your fare forward and call
  out when you want to get off. Give up your seat to older passengers.
sections:
  Cards and fares:
    where-buy-travel-card:
      target: Ulaşım kartı nereden alınır?
      english: Where do you buy a travel card?
      responses:
        - target: Şu makineden.
          meaning: From that machine.
        - target: Büfede satılıyor.
          meaning: The kiosk sells them.
    top-up-card:
      intent: top_up_travel_card
      target: Karta para yüklemek istiyorum.
      english: I’d like to top up my card.
      responses:
        - target: Kartı buraya koyun.
          meaning: Put the card here.
        - target: Sadece nakit olur.
          meaning: Cash only.
    how-much-shall-put:
      speakerRole: staff
      target: Ne kadar yükleyelim?
      english: How much shall we put on?
      responses:
        - target: '{amount}.'
          meaning: '{amount}.'
          slots: {amount: lira_amount}
        - target: Dört binişlik.
          meaning: Enough for four rides.
    how-much-one-ride:
      answerInput: price
      target: Bir biniş ne kadar?
      english: How much is one ride?
      responses:
        - target: Kırk lira.
          meaning: Forty lira.
        - target: Mesafeye göre.
          meaning: It goes by distance.
    board-with-credit-card:
      intent: ask_contactless_fare
      target: Kredi kartıyla binebilir miyim?
      english: Can I board with a credit card?
      responses:
        - target: Temassızsa olur.
          meaning: Yes, if it’s contactless.
        - target: Bu hatta geçmiyor.
          meaning: Not on this route.
    two-people-use-one:
      target: İki kişi tek kart kullanabilir mi?
      english: Can two people use one card?
      responses:
        - target: İki kere basın.
          meaning: Tap twice.
        - target: Herkese ayrı kart lazım.
          meaning: Everyone needs their own.
    day-ticket:
      target: Günlük bilet var mı?
      english: Is there a day ticket?
      responses:
        - target: Gişede var.
          meaning: At the ticket window.
        - target: Yok, kart alın.
          meaning: No, buy a card.
    help-with-machine:
      target: Makineyi kullanamadım, yardım eder misiniz?
      english: I can’t work the machine; would you help?
      responses:
        - target: Önce dili seçin.
          meaning: Choose the language first.
        - target: Bu bozuk, öbürünü deneyin.
          meaning: This one’s broken; try the other.
    dont-enough-credit:
      speakerRole: staff
      target: Bakiyeniz yetersiz.
      english: You don’t have enough credit.
      responses:
        - target: Nerede yükleyebilirim?
          meaning: Where can I top up?
        - target: Başka kart deneyeyim.
          meaning: Let me try another card.
    ask-where-buy-ticket:
      intent: ask_where_buy_ticket
      target: Nereden bilet alabilirim?
      english: Where can I buy a ticket?
      responses:
        - target: Girişteki makineden.
          meaning: From the machine at the entrance.
        - target: Bilet yok, kart almanız lazım.
          meaning: There are no tickets; you need to buy a card.
    buy-transit-tickets:
      intent: buy_transit_tickets
      target: '{tickets} lütfen.'
      english: '{tickets}, please.'
      slots: {tickets: ticket_count}
      responses:
        - target: Buyurun, turnikede okutun.
          meaning: Here you are; scan at the gate.
        - target: Sadece kart satıyoruz.
          meaning: We only sell travel cards.
    buy-day-pass:
      intent: buy_day_pass
      target: Bir günlük sınırsız kart lütfen.
      english: An unlimited day pass, please.
      responses:
        - target: Buyurun, bütün gün geçerli.
          meaning: Here you are; it’s valid all day.
        - target: Bizde yok, normal kart vereyim.
          meaning: We don’t have those; I’ll give you an ordinary card.
  Finding the way:
    wheres-nearest-metro:
      intent: ask_nearest_metro
      target: En yakın metro nerede?
      english: Where’s the nearest metro?
      responses:
        - target: Meydanda.
          meaning: On the square.
        - target: Uzak, otobüse binin.
          meaning: It’s far; take a bus.
    which-bus-goes-centre:
      intent: ask_which_bus
      target: '{place} hangi otobüs gider?'
      english: Which bus goes {place}?
      slots: {place: to_place}
      responses:
        - target: Buradan hepsi gider.
          meaning: All of them from here.
        - target: On iki numara.
          meaning: Number twelve.
    which-way-stop:
      target: Durak ne tarafta?
      english: Which way is the stop?
      responses:
        - target: Yolun karşısında.
          meaning: Across the road.
        - target: Yüz metre ileride.
          meaning: A hundred metres on.
    how-get-address:
      target: Bu adrese nasıl giderim?
      english: How do I get to this address?
      responses:
        - target: Tramvaya binin.
          meaning: Take the tram.
        - target: Yakın, yürüyün.
          meaning: It’s close; walk.
    am-going-right-way:
      target: Doğru yöne mi gidiyorum?
      english: Am I going the right way?
      responses:
        - target: Evet, doğru.
          meaning: Yes, that’s right.
        - target: Karşıya geçin.
          meaning: Cross to the other side.
    where-should-change:
      intent: ask_where_change
      target: Nerede aktarma yapmalıyım?
      english: Where should I change?
      responses:
        - target: İki durak sonra.
          meaning: After two stops.
        - target: Aktarmaya gerek yok.
          meaning: No need to change.
    how-often-come:
      answerInput: number
      target: Kaç dakikada bir geliyor?
      english: How often does it come?
      responses:
        - target: On dakikada bir.
          meaning: Every ten minutes.
        - target: Saatte bir.
          meaning: Once an hour.
    whens-last-service:
      intent: ask_last_service
      target: Son sefer kaçta?
      english: When’s the last service?
      responses:
        - target: Gece on ikide.
          meaning: At midnight.
        - target: Az önce gitti.
          meaning: It has just gone.
    go-coach-station:
      intent: confirm_bus
      target: Bu otobüs {place} gider mi?
      english: Does this bus go {place}?
      slots: {place: to_place=coach_station}
      responses:
        - target: Gider, binin.
          meaning: It does, get on.
        - target: Arkadaki gider.
          meaning: The one behind does.
    where-shared-minibuses-leave:
      target: Dolmuşlar nereden kalkıyor?
      english: Where do the shared minibuses leave from?
      responses:
        - target: Caminin yanından.
          meaning: From beside the mosque.
        - target: El kaldırın, durur.
          meaning: Raise your hand and it stops.
    wheres-ferry-pier:
      target: Vapur iskelesi nerede?
      english: Where’s the ferry pier?
      responses:
        - target: Aşağıda, sahilde.
          meaning: Down on the shore.
        - target: Bugün vapur yok.
          meaning: There are no ferries today.
    ask-next-bus:
      intent: ask_next_bus
      target: Bir sonraki otobüs kaçta?
      english: When’s the next bus?
      responses:
        - target: Onu çeyrek geçe.
          meaning: At a quarter past ten.
        - target: Birazdan gelir.
          meaning: It’ll be here shortly.
  On board:
    when-leaving:
      answerInput: time
      target: Ne zaman kalkıyoruz?
      english: When are we leaving?
      responses:
        - target: Dolunca.
          meaning: When it’s full.
        - target: Beş dakikaya.
          meaning: In five minutes.
    pass-forward-two:
      target: Şuradan {people} uzatır mısınız?
      english: Would you pass this forward for {people}?
      slots: {people: people_count}
      responses:
        - target: Nereye kadar?
          meaning: How far?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: Son durağa kadar.
              english: To the last stop.
        - target: Buyurun, para üstü.
          meaning: Here’s your change.
    anyone-still-pay:
      speakerRole: staff
      target: Ücretini veremeyen var mı?
      english: Anyone still to pay?
      responses:
        - target: Ben, buyurun.
          meaning: Me, here you are.
        - target: Ben verdim.
          meaning: I’ve paid.
    move-down-bus:
      speakerRole: staff
      target: Arkaya ilerleyelim lütfen.
      english: Move down the bus, please.
      responses:
        - target: Yer yok ki.
          meaning: There’s no room.
        - target: Ben şimdi ineceğim.
          meaning: I’m about to get off.
    take-seat:
      target: Buyurun, siz oturun.
      english: Please, take my seat.
      responses:
        - target: Sağ ol evladım.
          meaning: Thank you, my dear.
        - target: Gerek yok, ineceğim.
          meaning: No need, I’m getting off.
    board-with-pushchair:
      intent: ask_pushchair_on_bus
      target: Bebek arabasıyla binebilir miyim?
      english: Can I board with a pushchair?
      responses:
        - target: Orta kapıdan.
          meaning: By the middle door.
        - target: Katlamanız lazım.
          meaning: You’ll need to fold it.
    ask-bus-ramp:
      intent: ask_bus_ramp
      target: Rampayı açar mısınız lütfen?
      english: Could you put the ramp out, please?
      responses:
        - target: Hemen, orta kapıya gelin.
          meaning: Right away; come to the middle door.
        - target: Bu araçta rampa yok.
          meaning: This vehicle has no ramp.
    ask-priority-seat:
      intent: ask_priority_seat
      target: Oturabilir miyim? Ayakta durmakta zorlanıyorum.
      english: May I sit down? I find it hard to stand.
      responses:
        - target: Tabii, buyurun oturun.
          meaning: Of course, have a seat.
        - target: Ben de rahatsızım, kusura bakmayın.
          meaning: I’m unwell myself, sorry.
  Getting off:
    tell-when-were:
      intent: ask_tell_stop
      target: Oraya gelince haber verir misiniz?
      english: Would you tell me when we’re there?
      responses:
        - target: Söylerim, merak etmeyin.
          meaning: I will, don’t worry.
        - target: Ben daha önce ineceğim.
          meaning: I get off before that.
    how-many-stops-go:
      answerInput: number
      target: Kaç durak kaldı?
      english: How many stops to go?
      responses:
        - target: Üç durak.
          meaning: Three stops.
        - target: Geçtik bile.
          meaning: We’ve already passed it.
    where-getting-off:
      speakerRole: staff
      target: Nerede ineceksiniz?
      english: Where are you getting off?
      responses:
        - target: Son durakta.
          meaning: At the last stop.
        - target: Çarşıda.
          meaning: In the town centre.
        - target: '{place} yakınında.'
          meaning: Near {place}.
          slots: {place: landmark}
    get-off-where-convenient:
      target: Müsait bir yerde inecek var.
      english: I’d like to get off where convenient.
      responses:
        - target: Işıklarda indireyim.
          meaning: I’ll drop you at the lights.
        - target: Sadece durakta.
          meaning: Only at the stop.
    open-back-door:
      target: Arka kapıyı açar mısınız?
      english: Would you open the back door?
      responses:
        - target: Açıyorum.
          meaning: Opening it now.
        - target: Önden inin.
          meaning: Get off at the front.
    getting-off:
      speakerRole: staff
      target: İnecek misiniz?
      english: Are you getting off?
      responses:
        - target: Evet, bu durakta.
          meaning: Yes, at this stop.
        - target: Hayır, siz geçin.
          meaning: No, you go past.
    announce-getting-off:
      intent: announce_getting_off
      target: Pardon, bu durakta ineceğim.
      english: Excuse me, this is my stop.
      responses:
        - target: Buyurun, geçin.
          meaning: Go ahead.
        - target: Ben de iniyorum.
          meaning: I’m getting off too.
  Coaches:
    buy-coach-tickets:
      answerInput: price
      target: '{destination} {tickets} istiyorum.'
      english: I’d like {tickets} {destination}.
      slots: {destination: to_city=goreme, tickets: ticket_count}
      responses:
        - target: Hangi gün?
          meaning: Which day?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: day}
            - target: İlk otobüsle.
              english: On the first coach.
        - target: Oraya seferimiz yok, yan firmaya sorun.
          meaning: We don’t go there; ask the company next door.
    coach-bay:
      answerInput: platform
      target: Otobüs hangi perondan kalkıyor?
      english: Which bay does the coach leave from?
      responses:
        - target: On iki numaralı perondan.
          meaning: From bay twelve.
        - target: Tam bu ofisin önünden.
          meaning: From right outside this office.
    how-long-rest-stop:
      answerInput: number
      target: Mola ne kadar sürecek?
      english: How long is the rest stop?
      responses:
        - target: Yarım saat.
          meaning: Half an hour.
        - target: Mola değil, yolcu alıyoruz.
          meaning: It’s no break; we’re picking up.
  Problems:
    gate-didnt-open:
      intent: report_ticket_gate_fault
      target: Turnike açılmadı.
      english: The gate didn’t open.
      responses:
        - target: Tekrar okutun.
          meaning: Tap again.
        - target: Yandan geçin.
          meaning: Come through at the side.
    machine-swallowed-money:
      intent: report_ticket_machine
      target: Makine paramı yuttu.
      english: The machine swallowed my money.
      responses:
        - target: Karta yüklenmiş mi bakalım.
          meaning: Let’s see if it’s on the card.
        - target: Şu numarayı arayın.
          meaning: Ring that number.
    ive-missed-stop:
      target: Durağımı kaçırdım.
      english: I’ve missed my stop.
      responses:
        - target: İnip geri dönün.
          meaning: Get off and go back.
        - target: Yakın, yürürsünüz.
          meaning: It’s close; you can walk.
    why-waiting:
      target: Neden bekliyoruz?
      english: Why are we waiting?
      responses:
        - target: Arıza var.
          meaning: There’s a fault.
        - target: Yol kapalı.
          meaning: The road’s closed.
    which-exit-should-use:
      answerInput: number
      target: Hangi çıkışı kullanmalıyım?
      english: Which exit should I use?
      responses:
        - target: İkinci çıkış.
          meaning: Exit two.
        - target: Nereye gidiyorsunuz?
          meaning: Where are you going?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: Haritada göstereyim.
              english: I’ll show you on the map.
    step-free-exit:
      target: Asansörlü çıkış var mı?
      english: Is there an exit with a lift?
      responses:
        - target: Asansör ileride.
          meaning: The lift’s further on.
        - target: Bu istasyonda yok.
          meaning: Not at this station.
    left-phone-bus:
      target: '{item} otobüste kaldı.'
      english: I left {item} on the bus.
      slots: {item: my_belonging=phone}
      responses:
        - target: Hangi hattı?
          meaning: Which route was it?
          answers:
            - target: Yazayım.
              english: I’ll write it down.
            - target: Hatırlamıyorum.
              english: I don’t remember.
        - target: Şoförü arayalım.
          meaning: Let’s ring the driver.
    ask-lost-property:
      intent: ask_lost_property
      target: Kayıp eşya bürosu nerede?
      english: Where’s the lost property office?
      responses:
        - target: Merkezde, adresini yazayım.
          meaning: In the centre; I’ll write the address.
        - target: Önce güvenliğe sorun.
          meaning: Ask security first.
    missed-stop-way-back:
      intent: report_missed_stop
      target: Durağımı kaçırdım. Nasıl geri dönebilirim?
      english: I’ve missed my stop. How do I get back?
      responses:
        - target: İlk durakta inip karşıdan binin.
          meaning: Get off at the next stop and get on from the other side.
        - target: Yakın, geri yürüyebilirsiniz.
          meaning: It’s close; you can walk back.
    ask-where-pay-fine:
      intent: ask_where_pay_fine
      target: Cezayı nereye, nasıl ödeyeceğim?
      english: Where and how do I pay the fine?
      responses:
        - target: Gişede ödeyebilirsiniz.
          meaning: You can pay at the ticket office.
        - target: Nasıl ödeneceği bu kâğıtta yazıyor.
          meaning: This paper says how to pay.
