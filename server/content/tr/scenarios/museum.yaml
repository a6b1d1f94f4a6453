note: >-
  Say “Merhaba” at the ticket window and ask whether your pass covers everything, as some sections have their own ticket. Mosques close to
  sightseers during prayers: remove your shoes, cover shoulders and knees, and women cover their hair. Never take stones or fragments from a
  site.
sections:
  Tickets:
    two-adult-tickets:
      intent: buy_museum_tickets
      target: '{adults} lütfen.'
      english: '{adults}, please.'
      slots: {adults: adult_count}
      responses:
        - target: Sesli rehber de olsun mu?
          meaning: With an audio guide?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
        - target: Yan gişeden.
          meaning: At the next window.
    museum-pass:
      speakerRole: staff
      target: Müze kartınız var mı?
      english: Do you have a museum pass?
      responses:
        - target: Var, telefonumda.
          meaning: Yes, on my phone.
        - target: Yok, bilet alacağım.
          meaning: No, I’ll buy a ticket.
    museum-pass-valid-here:
      target: Müze kartı burada geçiyor mu?
      english: Is the museum pass valid here?
      responses:
        - target: Geçiyor, turnikeye gidin.
          meaning: It is; go to the gate.
        - target: Burada geçmiyor.
          meaning: It isn’t valid here.
    bought-ticket-online:
      intent: state_online_booking
      target: Bileti internetten aldım.
      english: I bought my ticket online.
      responses:
        - target: Kodu okutun.
          meaning: Scan the code.
        - target: Bu yarın için.
          meaning: This is for tomorrow.
    ticket-queue:
      target: Bu sıra bilet için mi?
      english: Is this the ticket queue?
      responses:
        - target: Evet, sonu orada.
          meaning: Yes, the end’s there.
        - target: Hayır, giriş sırası.
          meaning: No, it’s for entry.
    ticket-cover-everything:
      target: Bilete her yer dahil mi?
      english: Does the ticket cover everything?
      responses:
        - target: Hepsi dahil.
          meaning: It’s all included.
        - target: Bir bölüm ayrı.
          meaning: One section is extra.
    whens-last-entry:
      intent: ask_last_entry
      target: Son giriş kaçta?
      english: When’s last entry?
      responses:
        - target: Beş buçukta.
          meaning: At half past five.
        - target: Gişe kapandı.
          meaning: The ticket office has closed.
    which-day-closed:
      target: Hangi gün kapalısınız?
      english: Which day are you closed?
      responses:
        - target: Pazartesi.
          meaning: Monday.
        - target: Her gün açığız.
          meaning: We’re open daily.
    audio-guide:
      speakerRole: staff
      target: Sesli rehber ister misiniz?
      english: Would you like an audio guide?
      responses:
        - target: Evet, İngilizce.
          meaning: Yes, in English.
        - target: İstemem, sağ olun.
          meaning: No, thanks.
    ask-guided-tour-time:
      intent: ask_guided_tour_time
      target: Bir sonraki İngilizce tur kaçta?
      english: When’s the next tour in English?
      responses:
        - target: Yarım saat sonra.
          meaning: In half an hour.
        - target: Sadece randevuyla.
          meaning: Only by appointment.
    tour-english:
      target: İngilizce tur var mı?
      english: Is there a tour in English?
      responses:
        - target: Yarım saat sonra.
          meaning: In half an hour.
        - target: Sadece randevuyla.
          meaning: Only by appointment.
  Discounts and access:
    student-discount:
      intent: ask_student_discount
      target: Öğrenci indirimi var mı?
      english: Is there a student discount?
      responses:
        - target: Kartınızı göreyim.
          meaning: Let me see your card.
        - target: Sadece Türkiye’de okuyanlara.
          meaning: Only for those studying in Turkey.
    children-go-free:
      intent: ask_children_free
      target: Çocuklar ücretsiz mi?
      english: Do children go free?
      responses:
        - target: Sekiz yaşına kadar.
          meaning: Up to the age of eight.
        - target: Pasaportu yanınızda mı?
          meaning: Have you got their passport?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
    ask-senior-discount:
      intent: ask_senior_discount
      target: Altmış beş yaş üstüne indirim var mı?
      english: Is there a discount for over-sixty-fives?
      responses:
        - target: Sadece Türk vatandaşları için.
          meaning: Only for Turkish citizens.
        - target: Var, kimliğinizi göreyim.
          meaning: Yes, let me see your ID.
    ask-companion-free:
      intent: ask_companion_free
      target: Engelli ziyaretçinin refakatçisi ücret ödüyor mu?
      english: Does a disabled visitor’s companion pay?
      responses:
        - target: Bir refakatçi ücretsiz, engelli kartını göreyim.
          meaning: One companion is free; let me see the disability card.
        - target: Evet, bilet alması gerekiyor.
          meaning: Yes, they need a ticket.
    wheelchair-accessible:
      target: Tekerlekli sandalyeye uygun mu?
      english: Is it wheelchair accessible?
      responses:
        - target: Evet, rampa var.
          meaning: Yes, there’s a ramp.
        - target: Sadece giriş katı.
          meaning: Only the ground floor.
    ask-step-free-route:
      intent: ask_step_free_route
      target: Merdivensiz bir güzergâh var mı?
      english: Is there a step-free route?
      responses:
        - target: Var, asansörü göstereyim.
          meaning: Yes, I’ll show you the lift.
        - target: Bazı bölümlere sadece merdivenle çıkılıyor.
          meaning: Some sections can only be reached by stairs.
    ask-borrow-wheelchair:
      intent: ask_borrow_wheelchair
      target: Ödünç tekerlekli sandalye alabilir miyim?
      english: Can I borrow a wheelchair?
      responses:
        - target: Tabii, danışmadan alabilirsiniz.
          meaning: Of course, from the information desk.
        - target: Şu an hepsi kullanımda.
          meaning: They’re all in use just now.
  Going in:
    need-leave-rucksack:
      speakerRole: staff
      target: Sırt çantanızı bırakmanız gerekiyor.
      english: You need to leave your rucksack.
      responses:
        - target: Nereye bırakayım?
          meaning: Where shall I leave it?
        - target: Cüzdanımı alayım.
          meaning: Let me get my wallet.
    may-map:
      target: Harita alabilir miyim?
      english: May I have a map?
      responses:
        - target: Buyurun, ücretsiz.
          meaning: Here, it’s free.
        - target: Panonun fotoğrafını çekin.
          meaning: Take a photo of the board.
    how-long-visit-take:
      answerInput: number
      target: Gezmek ne kadar sürer?
      english: How long does a visit take?
      responses:
        - target: Bir saat yeter.
          meaning: An hour’s enough.
        - target: En az üç saat.
          meaning: At least three hours.
    where-should-start:
      target: Nereden başlamalıyım?
      english: Where should I start?
      responses:
        - target: Okları takip edin.
          meaning: Follow the arrows.
        - target: Üst kattan.
          meaning: From the upper floor.
    go-out-come-back:
      target: Çıkıp tekrar girebilir miyim?
      english: Can I go out and come back?
      responses:
        - target: Bilet tek girişlik.
          meaning: The ticket’s single entry.
        - target: Çıkarken görevliye söyleyin.
          meaning: Tell the attendant as you go out.
    may-bring-water:
      target: İçeri suyla girebilir miyim?
      english: May I bring water in?
      responses:
        - target: Çantada kalırsa olur.
          meaning: If it stays in your bag.
        - target: Burada bırakın.
          meaning: Leave it here.
    ask-audio-guide:
      intent: ask_audio_guide
      target: İngilizce sesli rehber var mı?
      english: Do you have an audio guide in English?
      responses:
        - target: Var, kimlik bırakmanız gerekiyor.
          meaning: Yes, you need to leave some ID.
        - target: Telefonunuza indirebilirsiniz.
          meaning: You can download it to your phone.
    ask-cloakroom:
      intent: ask_cloakroom
      target: Vestiyer nerede?
      english: Where’s the cloakroom?
      responses:
        - target: Girişte, solda.
          meaning: At the entrance, on the left.
        - target: Vestiyer yok, dolaplar var.
          meaning: There’s no cloakroom, but there are lockers.
    ask-museum-highlights:
      intent: ask_museum_highlights
      target: Mutlaka neyi görmeliyim?
      english: What shouldn’t I miss?
      responses:
        - target: Planda işaretleyeyim.
          meaning: I’ll mark it on the plan.
        - target: Üst kattaki salonu kaçırmayın.
          meaning: Don’t miss the hall upstairs.
  Inside:
    may-take-photos:
      intent: ask_photos_allowed
      target: Fotoğraf çekebilir miyim?
      english: May I take photos?
      responses:
        - target: Flaşsız olur.
          meaning: Yes, without flash.
        - target: İçeride yasak.
          meaning: It’s forbidden inside.
    dont-touch:
      speakerRole: staff
      target: Lütfen dokunmayın.
      english: Please don’t touch.
      responses:
        - target: Özür dilerim.
          meaning: I’m sorry.
        - target: Yakından bakabilir miyim?
          meaning: May I look closely?
    what-period-from:
      target: Bu hangi dönemden?
      english: What period is this from?
      responses:
        - target: Roma dönemi.
          meaning: The Roman period.
        - target: Erken Osmanlı.
          meaning: Early Ottoman.
    original-or-copy:
      target: Orijinal mi, kopya mı?
      english: Is it the original or a copy?
      responses:
        - target: Orijinal.
          meaning: The original.
        - target: Kopya, aslı başka müzede.
          meaning: A copy; the original’s in another museum.
    what-say-here:
      target: Burada ne yazıyor?
      english: What does it say here?
      responses:
        - target: Bir dua.
          meaning: It’s a prayer.
        - target: Eski yazı, okuyamıyorum.
          meaning: It’s old script; I can’t read it.
    which-most-important-piece:
      target: En önemli eser hangisi?
      english: Which is the most important piece?
      responses:
        - target: Ortadaki heykel.
          meaning: The statue in the middle.
        - target: Son salonda.
          meaning: It’s in the last hall.
    why-section-closed:
      target: Bu bölüm neden kapalı?
      english: Why is this section closed?
      responses:
        - target: Restorasyon var.
          meaning: It’s being restored.
        - target: Yeni sergi kuruluyor.
          meaning: A new show is being set up.
    wheres-temporary-exhibition:
      target: Geçici sergi nerede?
      english: Where’s the temporary exhibition?
      responses:
        - target: Alt katta.
          meaning: Downstairs.
        - target: Geçen hafta bitti.
          meaning: It ended last week.
    may-sit-moment:
      target: Biraz oturabilir miyim?
      english: May I sit for a moment?
      responses:
        - target: Şurada bank var.
          meaning: There’s a bench there.
        - target: İyi misiniz?
          meaning: Are you all right?
          answers:
            - target: İyiyim, sadece yoruldum.
              english: I’m fine, just tired.
            - target: Hayır, başım dönüyor.
              english: No, I feel dizzy.
    take-our-photo:
      target: Fotoğrafımızı çeker misiniz?
      english: Would you take our photo?
      responses:
        - target: Tabii, gülümseyin.
          meaning: Sure, smile.
        - target: Nereye basıyorum?
          meaning: Where do I press?
          answers:
            - target: Buraya.
              english: Here.
            - target: Ekrandaki yuvarlağa.
              english: On the circle on the screen.
    audio-guide-isnt-working:
      target: Sesli rehberim çalışmıyor.
      english: My audio guide isn’t working.
      responses:
        - target: Pili bitmiş.
          meaning: The battery’s flat.
        - target: Numarayı tekrar girin.
          meaning: Enter the number again.
    ive-lost-group:
      target: Grubumu kaybettim.
      english: I’ve lost my group.
      responses:
        - target: Bahçeye çıktılar.
          meaning: They went into the garden.
        - target: Çıkışta bekleyin.
          meaning: Wait at the exit.
  At a mosque:
    mosque-open-visitors-now:
      target: Cami şu an ziyarete açık mı?
      english: Is the mosque open to visitors now?
      responses:
        - target: Açık, buyurun.
          meaning: It’s open, come in.
        - target: Namazdan sonra.
          meaning: After the prayer.
    take-off-shoes:
      speakerRole: staff
      target: Ayakkabılarınızı çıkarın lütfen.
      english: Please take off your shoes.
      responses:
        - target: Nereye koyayım?
          meaning: Where shall I put them?
        - target: Poşet var mı?
          meaning: Is there a bag?
    may-borrow-headscarf:
      target: Ödünç başörtüsü alabilir miyim?
      english: May I borrow a headscarf?
      responses:
        - target: Çıkışta geri verin.
          meaning: Return it on the way out.
        - target: Girişte satılıyor.
          meaning: They’re sold at the entrance.
    am-suitably-dressed:
      target: Kıyafetim uygun mu?
      english: Am I suitably dressed?
      responses:
        - target: Uygun, geçin.
          meaning: You are, go in.
        - target: Dizlerinizi örtün.
          meaning: Cover your knees.
    wheres-womens-section:
      target: Kadınlar bölümü nerede?
      english: Where’s the women’s section?
      responses:
        - target: Arkada, solda.
          meaning: At the back, on the left.
        - target: Yukarıda.
          meaning: Upstairs.
  Leaving:
    were-closing-exit:
      speakerRole: staff
      target: Kapatıyoruz, çıkışa doğru lütfen.
      english: We’re closing; to the exit, please.
      responses:
        - target: Çıkış nerede?
          meaning: Where’s the exit?
        - target: Hemen çıkıyoruz.
          meaning: We’re leaving now.
    museum-shop-open:
      target: Müze mağazası açık mı?
      english: Is the museum shop open?
      responses:
        - target: Altıya kadar.
          meaning: Until six.
        - target: Bugün kapalı.
          meaning: It’s closed today.
    book-english:
      target: İngilizce kitabı var mı?
      english: Is there a book on it in English?
      responses:
        - target: Mağazada var.
          meaning: In the shop.
        - target: Sadece Türkçe.
          meaning: Only in Turkish.
    bag-back:
      target: Çantamı geri alabilir miyim?
      english: Could I have my bag back?
      responses:
        - target: Numaranız kaç?
          meaning: What’s your number?
          answers:
            - target: Fişim burada.
              english: Here’s my ticket.
            - target: Fişi kaybettim.
              english: I’ve lost the ticket.
        - target: Şu siyah olan mı?
          meaning: That black one?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, öbürü.
              english: No, the other one.
    cafe-inside:
      target: İçeride kafe var mı?
      english: Is there a café inside?
      responses:
        - target: Avluda var.
          meaning: In the courtyard.
        - target: Yok, dışarıda var.
          meaning: No, there’s one outside.
