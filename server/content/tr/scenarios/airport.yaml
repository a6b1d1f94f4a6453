note: >-
  Turkish airports may screen bags at the terminal door as well as before the gates, so allow extra time.
  “İç hatlar” means domestic and “Dış hatlar” international. Greet officials with “İyi günler”, and use
  only the official taxi rank.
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
        - target: İzmir’e.
          meaning: To Izmir.
    how-many-bags:
      speakerRole: staff
      target: Kaç parça bagajınız var?
      english: How many bags do you have?
      responses:
        - target: Bir bavul.
          meaning: One case.
        - target: Sadece el bagajı.
          meaning: Hand luggage only.
    whats-baggage-allowance:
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
      target: Bunu kabine alabilir miyim?
      english: Can I take this in the cabin?
      responses:
        - target: Evet, uygun.
          meaning: Yes, that’s fine.
        - target: Büyük, bagaja verin.
          meaning: It’s too big; check it in.
    aisle-seat:
      target: Koridor tarafı olabilir mi?
      english: Could I have an aisle seat?
      responses:
        - target: Arkada var.
          meaning: There’s one at the back.
        - target: Sadece orta koltuk kaldı.
          meaning: Only middle seats are left.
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
    hand-pushchair-gate:
      target: Puseti kapıda verebilir miyim?
      english: Can I hand in the pushchair at the gate?
      responses:
        - target: Evet, uçağın kapısında.
          meaning: Yes, at the aircraft door.
        - target: Burada vermeniz lazım.
          meaning: You need to hand it in here.
    requested-wheelchair:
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
      target: Bunlar reçeteli ilaçlarım.
      english: These are my prescription medicines.
      responses:
        - target: Reçeteyi görebilir miyim?
          meaning: May I see the prescription?
        - target: Tamam, geçin.
          meaning: OK, go through.
    i-have-a-pacemaker:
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
  Disruption:
    how-late-flight:
      target: Uçak ne kadar gecikecek?
      english: How late will the flight be?
      responses:
        - target: Yaklaşık bir saat.
          meaning: About an hour.
        - target: Henüz bilgi yok.
          meaning: No information yet.
    flights-been-cancelled:
      target: Uçuşum iptal oldu.
      english: My flight’s been cancelled.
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
  Arriving:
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
    which-belt-bags:
      target: Bavullar hangi banttan geliyor?
      english: Which belt are the bags on?
      responses:
        - target: Yedi numaradan.
          meaning: Number seven.
        - target: Ekranda yazacak.
          meaning: It’ll be on the screen.
    case-hasnt-come-out:
      target: Bavulum çıkmadı.
      english: My case hasn’t come out.
      responses:
        - target: Bagaj fişiniz var mı?
          meaning: Have you got the bag tag?
        - target: Bu formu doldurun.
          meaning: Fill in this form.
    case-has-been-broken:
      target: Bavulum kırılmış.
      english: My case has been broken.
      responses:
        - target: Tutanak tutalım.
          meaning: We’ll file a report.
        - target: Hangi uçakla geldiniz?
          meaning: Which flight were you on?
    send-hotel:
      target: Otele gönderir misiniz?
      english: Will you send it to the hotel?
      responses:
        - target: Evet, adresi yazın.
          meaning: Yes, write the address.
        - target: Bulunca sizi ararız.
          meaning: We’ll ring when we find it.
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
    cant-find-driver:
      target: Şoförümü bulamıyorum.
      english: I can’t find my driver.
      responses:
        - target: Dışarıda bekliyorlar.
          meaning: They wait outside.
        - target: Numarası var mı?
          meaning: Have you got the number?
