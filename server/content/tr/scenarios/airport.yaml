note: >-
  Turkish airports may screen bags at the terminal door as well as before the gates, so allow extra time. “İç hatlar” means domestic and
  “Dış hatlar” international. Greet officials with “İyi günler”, and use only the official taxi rank.
sections:
  Checking in:
    which-way-international-departures:
      target: Dış hatlar ne tarafta?
      english: Which way is international departures?
      responses:
        - target: Üst katta, sağda.
          meaning: Upstairs on the right.
        - target: Diğer terminalde.
          meaning: In the other terminal.
    which-desk-flight:
      intent: ask_check_in_desk
      answerInput: number
      target: Bu uçuşun kontuarı hangisi?
      english: Which desk is for this flight?
      responses:
        - target: On dört numara.
          meaning: Number fourteen.
        - target: Henüz açılmadı.
          meaning: It isn’t open yet.
    where-flying:
      speakerRole: staff
      target: Nereye uçuyorsunuz?
      english: Where are you flying to?
      responses:
        - target: Londra’ya.
          meaning: To London.
        - target: '{destination}.'
          meaning: '{destination}.'
          slots: {destination: flight_destination=izmir}
    aisle-seat:
      target: Koridor tarafı olabilir mi?
      english: Could I have an aisle seat?
      responses:
        - target: Arkada var.
          meaning: There’s one at the back.
        - target: Sadece orta koltuk kaldı.
          meaning: Only middle seats are left.
    hand-pushchair-gate:
      intent: ask_pushchair_to_gate
      target: Puseti kapıda verebilir miyim?
      english: Can I hand in the pushchair at the gate?
      responses:
        - target: Evet, uçağın kapısında.
          meaning: Yes, at the aircraft door.
        - target: Burada vermeniz lazım.
          meaning: You need to hand it in here.
    requested-wheelchair:
      intent: state_special_assistance
      target: Tekerlekli sandalye istemiştik.
      english: We requested a wheelchair.
      responses:
        - target: Şimdi geliyor.
          meaning: It’s on its way.
        - target: Kayıt yok, ekleyelim.
          meaning: It’s not booked; we’ll add it.
    print-boarding-pass:
      target: Biniş kartımı basar mısınız?
      english: Would you print my boarding pass?
      responses:
        - target: Pasaportunuzu alayım.
          meaning: Let me have your passport.
        - target: Makineden alabilirsiniz.
          meaning: You can get it from the machine.
    ask-seats-together:
      intent: ask_seats_together
      target: Yan yana oturabilir miyiz?
      english: Can we sit together?
      responses:
        - target: Tabii, ayarladım.
          meaning: Of course, I’ve arranged it.
        - target: Uçak dolu, kabin ekibine sorun.
          meaning: The flight is full; ask the cabin crew.
  Bags:
    check-in-bags:
      intent: check_in_bags
      target: '{bags} vereceğim.'
      english: I have {bags} to check in.
      slots: {bags: bag_count}
      responses:
        - target: Banda koyun lütfen.
          meaning: On the belt, please.
        - target: İçinde pil ya da taşınabilir şarj cihazı var mı?
          meaning: Are there any batteries or power banks inside?
          answers:
            - target: Hayır, yok.
              english: No, there aren’t.
            - target: Var, çıkarayım.
              english: Yes, I’ll take them out.
    how-many-bags:
      speakerRole: staff
      target: Kaç parça bagajınız var?
      english: How many bags do you have?
      responses:
        - target: '{bags}.'
          meaning: '{bags}.'
          slots: {bags: bag_count=1}
        - target: Sadece el bagajı.
          meaning: Hand luggage only.
    whats-baggage-allowance:
      answerInput: number
      target: Bagaj hakkım kaç kilo?
      english: What’s my baggage allowance?
      responses:
        - target: Yirmi kilo.
          meaning: Twenty kilos.
        - target: Biletinizde bagaj yok.
          meaning: Your ticket has no hold bag.
    youre-three-kilos-over:
      speakerRole: staff
      target: Üç kilo fazlanız var.
      english: You’re three kilos over.
      responses:
        - target: Ücreti ne kadar?
          meaning: What’s the charge?
        - target: Biraz çıkarayım.
          meaning: I’ll take some out.
    take-cabin:
      intent: ask_cabin_bag
      target: Bunu kabine alabilir miyim?
      english: Can I take this in the cabin?
      responses:
        - target: Evet, uygun.
          meaning: Yes, that’s fine.
        - target: Büyük, bagaja verin.
          meaning: It’s too big; check it in.
    bag-checked-all-way:
      target: Bagajım son varış noktasına kadar gidiyor mu?
      english: Is my bag checked all the way?
      responses:
        - target: Evet, direkt gidiyor.
          meaning: Yes, straight through.
        - target: Aktarmada almanız lazım.
          meaning: You must collect it when you change.
    theres-something-fragile-inside:
      target: İçinde kırılacak eşya var.
      english: There’s something fragile inside.
      responses:
        - target: Etiket yapıştırayım.
          meaning: I’ll put a label on.
        - target: Yanınıza alın.
          meaning: Take it with you.
  Security and gates:
    take-off-belt-watch:
      speakerRole: staff
      target: Kemerinizi ve saatinizi çıkarın.
      english: Take off your belt and watch.
      responses:
        - target: Ayakkabıları da mı?
          meaning: Shoes too?
        - target: Kemerim yok.
          meaning: I have no belt.
    bag-yours:
      speakerRole: staff
      target: Bu çanta sizin mi?
      english: Is this bag yours?
      responses:
        - target: Evet, açayım mı?
          meaning: Yes, shall I open it?
        - target: Benim değil.
          meaning: It isn’t mine.
    shall-take-out-laptop:
      target: Bilgisayarı çıkarayım mı?
      english: Shall I take out my laptop?
      responses:
        - target: Ayrı kutuya koyun.
          meaning: Put it in a separate tray.
        - target: Çantada kalsın.
          meaning: Leave it in the bag.
    these-prescription-medicines:
      intent: declare_medicines
      target: Bunlar reçeteli ilaçlarım.
      english: These are my prescription medicines.
      responses:
        - target: Reçeteyi görebilir miyim?
          meaning: May I see the prescription?
          answers:
            - target: Tabii, buyurun.
              english: Of course, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
        - target: Tamam, geçin.
          meaning: OK, go through.
    i-have-a-pacemaker:
      intent: declare_pacemaker
      target: Kalp pilim var.
      english: I have a pacemaker.
      responses:
        - target: O zaman elle arama yapacağız.
          meaning: Then we’ll search you by hand.
        - target: Bu taraftan geçin.
          meaning: Come through this way.
    where-tax-refunds-done:
      target: Vergi iadesi nerede yapılıyor?
      english: Where are tax refunds done?
      responses:
        - target: Önce gümrüğe gidin.
          meaning: Go to customs first.
        - target: Pasaporttan sonra.
          meaning: After passport control.
    how-long-walk-gate:
      answerInput: number
      target: Kapıya yürüyerek ne kadar sürer?
      english: How long is the walk to the gate?
      responses:
        - target: On beş dakika.
          meaning: Fifteen minutes.
        - target: Hemen şurada.
          meaning: It’s just there.
    has-boarding-started:
      target: Biniş başladı mı?
      english: Has boarding started?
      responses:
        - target: Son çağrı, acele edin.
          meaning: Final call, hurry.
        - target: Daha başlamadı.
          meaning: Not yet.
    has-gate-changed:
      target: Kapı değişti mi?
      english: Has the gate changed?
      responses:
        - target: Evet, ekrana bakın.
          meaning: Yes, look at the screen.
        - target: Hayır, aynı.
          meaning: No, it’s the same.
    flights-about-leave-may:
      intent: ask_go_ahead
      target: Uçağım kalkmak üzere, geçebilir miyim?
      english: My flight’s about to leave; may I go ahead?
      responses:
        - target: Geçin tabii.
          meaning: Go ahead.
        - target: Benimki de öyle.
          meaning: So is mine.
    somewhere-refill-water:
      target: Su doldurabileceğim yer var mı?
      english: Is there somewhere to refill water?
      responses:
        - target: Tuvaletlerin yanında.
          meaning: Beside the toilets.
        - target: Sadece otomat var.
          meaning: There’s only a vending machine.
    ask-gate:
      intent: ask_gate
      target: Uçağım hangi kapıdan kalkıyor?
      english: Which gate is my flight?
      responses:
        - target: İki yüz dört numaralı kapı.
          meaning: Gate two hundred and four.
        - target: Henüz belli değil, ekranı takip edin.
          meaning: It isn’t known yet; watch the screen.
  Disruption:
    how-late-flight:
      answerInput: number
      target: Uçak ne kadar gecikecek?
      english: How late will the flight be?
      responses:
        - target: Yaklaşık bir saat.
          meaning: About an hour.
        - target: Henüz bilgi yok.
          meaning: No information yet.
    flights-been-cancelled:
      intent: report_flight_cancelled
      target: Uçuşum iptal oldu. Ne yapmalıyım?
      english: My flight’s been cancelled. What should I do?
      responses:
        - target: Sizi sonraki uçağa alalım.
          meaning: We’ll put you on the next one.
        - target: Bilet satış ofisine gidin.
          meaning: Go to the ticket desk.
    ive-missed-connection:
      target: Aktarmamı kaçırdım.
      english: I’ve missed my connection.
      responses:
        - target: Transfer masasına gidin.
          meaning: Go to the transfer desk.
        - target: Sabah bir uçak var.
          meaning: There’s a flight in the morning.
    ask-delay-vouchers:
      intent: ask_delay_vouchers
      target: Yemek ve otel veriyor musunuz?
      english: Are you providing meals and a hotel?
      responses:
        - target: Evet, servis götürecek.
          meaning: Yes, a shuttle will take you.
        - target: Sadece yemek kuponu.
          meaning: Only a meal voucher.
    providing-hotel:
      target: Otel veriyor musunuz?
      english: Are you providing a hotel?
      responses:
        - target: Evet, servis götürecek.
          meaning: Yes, a shuttle will take you.
        - target: Sadece yemek kuponu.
          meaning: Only a meal voucher.
    proof-delay:
      target: Gecikme belgesi alabilir miyim?
      english: Could I have proof of the delay?
      responses:
        - target: Şimdi yazdırıyorum.
          meaning: I’ll print it now.
        - target: İnternetten başvurun.
          meaning: Apply online.
    ask-flight-delayed:
      intent: ask_flight_delayed
      target: Uçakta rötar var mı?
      english: Is the flight delayed?
      responses:
        - target: Evet, yeni kalkış saati dokuz.
          meaning: Yes, the new departure time is nine.
        - target: Hayır, zamanında kalkacak.
          meaning: No, it will leave on time.
    report-missed-flight:
      intent: report_missed_flight
      target: Uçağımı kaçırdım.
      english: I’ve missed my flight.
      responses:
        - target: Sonraki uçakta yer var mı bakayım.
          meaning: Let me see if there’s a seat on the next one.
        - target: Yeni bilet almanız gerekiyor.
          meaning: You need to buy a new ticket.
    ask-rebooking:
      intent: ask_rebooking
      target: Beni bir sonraki uçuşa alabilir misiniz?
      english: Can you put me on the next flight?
      responses:
        - target: Evet, yer var. Biletinizi değiştiriyorum.
          meaning: Yes, there’s room. I’m changing your ticket.
        - target: O uçuş dolu, yarın yer var.
          meaning: That flight is full; there’s room tomorrow.
  Border:
    whats-purpose-visit:
      speakerRole: staff
      target: Geliş amacınız nedir?
      english: What’s the purpose of your visit?
      responses:
        - target: Tatil.
          meaning: A holiday.
        - target: İş için geldim.
          meaning: I’m here on business.
    where-staying:
      speakerRole: staff
      target: Nerede kalacaksınız?
      english: Where will you be staying?
      responses:
        - target: Otelde, adres burada.
          meaning: At a hotel; here’s the address.
        - target: Arkadaşımda.
          meaning: At a friend’s.
        - target: 'Adres şu: {address}.'
          meaning: The address is {address}.
          slots: {address: address}
    state-trip-purpose:
      intent: state_trip_purpose
      target: Tatile geldim, {duration} kalacağım.
      english: I’m here on holiday for {duration}.
      slots: {duration: duration}
      responses:
        - target: Hoş geldiniz, iyi tatiller.
          meaning: Welcome, have a good holiday.
        - target: Dönüş biletiniz var mı?
          meaning: Do you have a return ticket?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Henüz almadım.
              english: I haven’t bought it yet.
    state-business-trip:
      intent: state_business_trip
      target: İş için geldim.
      english: I’m here on business.
      responses:
        - target: Ne kadar kalacaksınız?
          meaning: How long will you stay?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration}
            - target: Henüz belli değil.
              english: It’s not decided yet.
        - target: Buyurun, geçebilirsiniz.
          meaning: You may go through.
    ask-border-biometrics:
      intent: ask_border_biometrics
      target: Parmak izi ve fotoğraf gerekiyor mu?
      english: Do you need my fingerprints and a photograph?
      responses:
        - target: Kameraya bakmanız yeterli.
          meaning: Just look at the camera.
        - target: Evet, parmağınızı buraya koyun.
          meaning: Yes, put your finger here.
    declare-nothing:
      intent: declare_nothing
      target: Beyan edecek bir şeyim yok.
      english: I have nothing to declare.
      responses:
        - target: Yeşil hattan geçin.
          meaning: Go through the green channel.
        - target: Bavulunuzu açın lütfen.
          meaning: Open your case, please.
  Arriving:
    which-belt-bags:
      intent: ask_baggage_belt
      target: Bavullar hangi banttan geliyor?
      english: Which belt are the bags on?
      responses:
        - target: Yedi numaradan.
          meaning: Number seven.
        - target: Ekranda yazacak.
          meaning: It’ll be on the screen.
    where-trolleys:
      target: Bagaj arabası nerede?
      english: Where are the trolleys?
      responses:
        - target: Bantların yanında.
          meaning: By the belts.
        - target: Şurada, ücretli.
          meaning: Over there; there’s a charge.
    where-change-money:
      target: Nerede para bozdurabilirim?
      english: Where can I change money?
      responses:
        - target: Döviz bürosu çıkışta.
          meaning: The bureau’s at the exit.
        - target: Şehirde kur daha iyi.
          meaning: The rate’s better in town.
    buy-sim-card:
      target: Telefon hattı almak istiyorum.
      english: I’d like to buy a SIM card.
      responses:
        - target: Pasaport gerekiyor.
          meaning: A passport is required.
        - target: Kaç gün için?
          meaning: For how many days?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration}
            - target: Henüz belli değil.
              english: It’s not decided yet.
    where-city-bus-leave:
      target: Şehre giden otobüs nereden kalkıyor?
      english: Where does the bus into town leave from?
      responses:
        - target: Çıkınca sağda.
          meaning: Outside, on the right.
        - target: Alt kattan.
          meaning: From the lower level.
    where-car-hire-desks:
      target: Kiralık araba ofisleri nerede?
      english: Where are the car hire desks?
      responses:
        - target: Geliş katında.
          meaning: On the arrivals level.
        - target: Hangi şirket?
          meaning: Which company?
          answers:
            - target: Rezervasyonu göstereyim.
              english: I’ll show you the booking.
            - target: Henüz kiralamadım.
              english: I haven’t booked yet.
    cant-find-driver:
      target: Şoförümü bulamıyorum.
      english: I can’t find my driver.
      responses:
        - target: Dışarıda bekliyorlar.
          meaning: They wait outside.
        - target: Numarası var mı?
          meaning: Have you got the number?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Hayır.
              english: No.
    ask-way-into-town:
      intent: ask_way_into_town
      target: Şehir merkezine nasıl giderim?
      english: How do I get into town?
      responses:
        - target: Çıkıştan otobüs kalkıyor.
          meaning: A bus leaves from the exit.
        - target: Bu saatte sadece taksi var.
          meaning: There are only taxis at this hour.
  Lost or damaged:
    case-hasnt-come-out:
      intent: report_lost_luggage
      target: Bavulum çıkmadı.
      english: My case hasn’t come out.
      responses:
        - target: Bagaj fişiniz var mı?
          meaning: Have you got the bag tag?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Bulamıyorum.
              english: I can’t find it.
        - target: Bu formu doldurun.
          meaning: Fill in this form.
    report-missing-pushchair:
      intent: report_missing_pushchair
      target: Bebek arabamız gelmedi.
      english: Our pushchair hasn’t arrived.
      responses:
        - target: Büyük bagaj bölümüne bakın.
          meaning: Check at oversized baggage.
        - target: Bagaj etiketi yanınızda mı?
          meaning: Do you have the baggage tag with you?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Hayır, kapıda etiket vermediler.
              english: No, they didn’t give us a tag at the gate.
    send-hotel:
      intent: ask_luggage_delivery
      target: Otele gönderir misiniz?
      english: Will you send it to the hotel?
      responses:
        - target: Evet, adresi yazın.
          meaning: Yes, write the address.
        - target: Bulunca sizi ararız.
          meaning: We’ll ring when we find it.
    case-has-been-broken:
      intent: report_damaged_luggage
      target: Bavulum kırılmış.
      english: My case has been broken.
      responses:
        - target: Tutanak tutalım.
          meaning: We’ll file a report.
        - target: Hangi uçakla geldiniz?
          meaning: Which flight were you on?
          answers:
            - target: Biniş kartım burada.
              english: Here’s my boarding pass.
            - target: Yazayım.
              english: I’ll write it down.
    report-wheelchair-damage:
      intent: report_wheelchair_damage
      target: Tekerlekli sandalyem hasar görmüş.
      english: My wheelchair has been damaged.
      responses:
        - target: Hemen hasar raporu düzenleyelim.
          meaning: Let’s file a damage report right away.
        - target: Size geçici bir sandalye verelim.
          meaning: We’ll give you a temporary chair.
