note: >-
  Mosques welcome visitors outside the five daily prayers, with a longer break at midday on Friday. Take off your shoes before the carpet
  and cover shoulders and knees; women cover their hair. Do not walk in front of people praying or photograph them. Keep shoes on in
  churches, and arrange synagogue visits in advance and bring your passport.
sections:
  Going in:
    prayer-or-visit:
      speakerRole: staff
      target: Namaz için mi geldiniz, ziyaret için mi?
      english: Have you come to pray or to visit?
      responses:
        - target: Ziyaret için.
          meaning: To visit.
        - target: Namaz için.
          meaning: To pray.
    closed-for-prayer:
      speakerRole: staff
      target: Şu an ibadet var, ziyaretçi almıyoruz.
      english: Worship is in progress; we aren’t admitting visitors.
      responses:
        - target: Ne zaman gelelim?
          meaning: When should we come?
        - target: Avluda bekleriz.
          meaning: We’ll wait in the courtyard.
    ask-visitors-welcome:
      intent: ask_visitors_welcome
      target: Ziyaretçiler girebilir mi?
      english: May visitors go in?
      responses:
        - target: Tabii, yan kapıdan buyurun.
          meaning: Of course, by the side door.
        - target: Yarım saat sonra girebilirsiniz.
          meaning: You can go in in half an hour.
    ask-visiting-hours:
      intent: ask_visiting_hours
      target: Hangi saatlerde ziyarete açık?
      english: When is it open to visitors?
      responses:
        - target: İbadet saatleri dışında, akşama kadar.
          meaning: Until evening, outside times of worship.
        - target: Bugün iki buçuktan sonra.
          meaning: After half past two today.
    ask-worship-entry-fee:
      intent: ask_worship_entry_fee
      target: Giriş ücreti var mı?
      english: Is there an entrance fee?
      responses:
        - target: Hayır, ücretsiz.
          meaning: No, it’s free.
        - target: Ziyaretçiler gişeden bilet alıyor.
          meaning: Visitors buy a ticket at the window.
    ask-worship-step-free:
      intent: ask_worship_step_free
      target: Tekerlekli sandalye için giriş var mı?
      english: Is there a way in for wheelchairs?
      responses:
        - target: Yan kapıda rampa var.
          meaning: There’s a ramp at the side door.
        - target: Birkaç basamak var, yardım ederiz.
          meaning: There are a few steps; we’ll help.
  Dress:
    please-cover-hair:
      speakerRole: staff
      target: Hanımlar, başınızı örtün lütfen.
      english: Ladies, please cover your heads.
      responses:
        - target: Şalım var, örteyim.
          meaning: I have a shawl; I’ll put it on.
        - target: Başörtüsü nereden alabilirim?
          meaning: Where can I get a headscarf?
    ask-dress-suitable:
      intent: ask_dress_suitable
      target: Bu kıyafetle girebilir miyim?
      english: Am I dressed suitably to go in?
      responses:
        - target: Evet, uygun.
          meaning: Yes, that’s fine.
        - target: Omuzlarınızı ve dizlerinizi örtmeniz lazım.
          meaning: You need to cover your shoulders and knees.
    ask-cover-head:
      intent: ask_cover_head
      target: Başımı örtmeli miyim?
      english: Should I cover my head?
      responses:
        - target: Kadınların örtmesi gerekiyor.
          meaning: Women need to.
        - target: Burada gerek yok.
          meaning: There’s no need here.
    ask-borrow-scarf:
      intent: ask_borrow_scarf
      target: Örtünmek için ödünç bir şey alabilir miyim?
      english: Can I borrow something to cover up?
      responses:
        - target: Şuradan alın, çıkarken bırakın.
          meaning: Take one from there and leave it as you go out.
        - target: Ödünç yok, kapıda satılıyor.
          meaning: We don’t lend them; they’re sold at the door.
    ask-remove-shoes:
      intent: ask_remove_shoes
      target: Ayakkabılarımı çıkarayım mı?
      english: Should I take off my shoes?
      responses:
        - target: Evet, halıya basmadan çıkarıp rafa koyun.
          meaning: Yes, before stepping on the carpet, and put them on the rack.
        - target: Hayır, burada çıkarmanıza gerek yok.
          meaning: No, you needn’t here.
  Inside:
    stay-behind-barrier:
      speakerRole: staff
      target: Bu bölüm sadece ibadet edenler için.
      english: This part is only for worshippers.
      responses:
        - target: Özür dilerim, bilmiyordum.
          meaning: I’m sorry, I didn’t know.
        - target: Ben de ibadet edeceğim.
          meaning: I’m here to worship too.
    ask-photos-inside:
      intent: ask_photos_inside
      target: İçeride fotoğraf çekmek serbest mi?
      english: Are photos allowed inside?
      responses:
        - target: Flaşsız olur, ibadet edenleri çekmeyin.
          meaning: Yes, without flash; don’t photograph people praying.
        - target: Hayır, burada yasak.
          meaning: No, it’s forbidden here.
    ask-area-open:
      intent: ask_area_open
      target: Bu bölüme geçebilir miyim?
      english: May I go into this part?
      responses:
        - target: Buyurun, sessiz olun yeter.
          meaning: Go ahead, just be quiet.
        - target: Orası ziyarete kapalı.
          meaning: That’s closed to visitors.
    ask-building-age:
      intent: ask_building_age
      target: Bu yapı kaç yıllık?
      english: How old is this building?
      responses:
        - target: Yüzlerce yıllık, tarihi kapıda yazıyor.
          meaning: Hundreds of years; the date is over the door.
        - target: Tam bilmiyorum, panoya bakın.
          meaning: I don’t know exactly; look at the board.
    ask-donation:
      intent: ask_donation
      target: Nereye bağış bırakabilirim?
      english: Where can I leave a donation?
      responses:
        - target: Çıkıştaki kutuya, Allah kabul etsin.
          meaning: In the box at the exit; may God accept it.
        - target: Görevliye verin, makbuz keser.
          meaning: Give it to the attendant, who will write a receipt.
  Worship:
    ask-service-time:
      intent: ask_service_time
      target: Bir sonraki namaz ya da ayin saat kaçta?
      english: What time is the next prayer or service?
      responses:
        - target: Namaz biri çeyrek geçe.
          meaning: The prayer is at a quarter past one.
        - target: Ayin pazar günü saat onda.
          meaning: Mass is on Sunday at ten.
    ask-attend-service:
      intent: ask_attend_service
      target: İbadete katılabilir miyim?
      english: May I attend the service?
      responses:
        - target: Tabii, herkese açık.
          meaning: Of course, it’s open to all.
        - target: Arkada oturup sessizce izleyebilirsiniz.
          meaning: You can sit at the back and watch quietly.
    ask-english-service:
      intent: ask_english_service
      target: İngilizce ayin ya da vaaz var mı?
      english: Is there a service or sermon in English?
      responses:
        - target: Pazar sabahları İngilizce ayin var.
          meaning: There’s Mass in English on Sunday mornings.
        - target: Hayır, İngilizce yok.
          meaning: No, nothing in English.
    ask-place-to-pray:
      intent: ask_place_to_pray
      target: Nerede dua edebilirim?
      english: Where can I pray?
      responses:
        - target: Ön tarafa geçebilirsiniz.
          meaning: You can go to the front.
        - target: Kadınlar bölümü arkada.
          meaning: The women’s section is at the back.
    where-ablutions:
      target: Nerede abdest alabilirim?
      english: Where can I make my ablutions?
      responses:
        - target: Avludaki şadırvanda.
          meaning: At the fountain in the courtyard.
        - target: Kadınlar için alt katta yer var.
          meaning: There’s a place for women downstairs.
    which-way-mecca:
      target: Kıble ne tarafta?
      english: Which way is Mecca?
      responses:
        - target: Mihrabın olduğu taraf.
          meaning: The side where the prayer niche is.
        - target: Şu yöne dönün.
          meaning: Face that way.
    ask-light-candle:
      intent: ask_light_candle
      target: Mum yakabilir miyim?
      english: May I light a candle?
      responses:
        - target: Evet, mumlar girişte.
          meaning: Yes, the candles are at the entrance.
        - target: Burada mum yakılmıyor.
          meaning: Candles aren’t lit here.
