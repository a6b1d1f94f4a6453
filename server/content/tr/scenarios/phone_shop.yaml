note: >-
  A SIM is a “hat”, and a prepaid one is “faturasız”. It is registered to your passport, so bring the original, and ask for the total
  including taxes. A foreign handset can use a Turkish SIM only for a limited period unless it is registered, so ask if you are staying for
  months.
sections:
  SIM cards:
    data-or-calls:
      speakerRole: staff
      target: Sadece internet mi, konuşma da olsun mu?
      english: Just data, or calls too?
      responses:
        - target: Sadece internet.
          meaning: Just data.
        - target: Konuşma da olsun.
          meaning: Calls too.
    how-long-in-turkey:
      speakerRole: staff
      target: Türkiye’de ne kadar kalacaksınız?
      english: How long will you be in Turkey?
      responses:
        - target: '{duration}.'
          meaning: '{duration}.'
          slots: {duration: duration}
        - target: Henüz belli değil.
          meaning: It’s not decided yet.
    buy-sim-card:
      intent: buy_sim_card
      target: Faturasız hat almak istiyorum.
      english: I’d like a prepaid SIM card.
      responses:
        - target: Turist paketimiz var, göstereyim.
          meaning: We have a tourist package; I’ll show you.
        - target: Sistem çalışmıyor, şu an hat açamıyoruz.
          meaning: The system is down; we can’t open a line now.
    ask-esim:
      intent: ask_esim
      target: Sizde eSIM var mı?
      audioText: Sizde e sim var mı?
      english: Do you have eSIMs?
      responses:
        - target: Evet, telefonunuz destekliyorsa olur.
          meaning: Yes, if your phone supports them.
        - target: Bizde sadece normal kart var.
          meaning: We only have ordinary SIM cards.
    ask-data-plan:
      intent: ask_data_plan
      target: '{duration} internet paketi lazım.'
      english: I need data for {duration}.
      slots: {duration: duration_adjective=two_weeks}
      responses:
        - target: Paketlerimiz aylık.
          meaning: Our packages are monthly.
        - target: Çok internet kullanıyor musunuz?
          meaning: Do you use a lot of data?
          answers:
            - target: Evet, video da izliyorum.
              english: Yes, I watch videos too.
            - target: Sadece harita ve mesaj.
              english: Just maps and messages.
    ask-data-allowance:
      intent: ask_data_allowance
      target: Pakette kaç gigabayt internet var?
      english: How many gigabytes of data are included?
      responses:
        - target: Yirmi gigabayt.
          meaning: Twenty gigabytes.
        - target: Pakete göre değişiyor, liste burada.
          meaning: It depends on the package; here’s the list.
    taxes-included:
      answerInput: price
      target: Vergiler dahil toplam ne kadar?
      english: What’s the total including taxes?
      responses:
        - target: Her şey dahil bin beş yüz lira.
          meaning: One thousand five hundred lira, all in.
        - target: Hat ücretini de ekleyip söyleyeyim.
          meaning: Let me add the line fee and tell you.
    ask-roaming:
      intent: ask_roaming
      target: Yurt dışında da çalışır mı?
      english: Does it work abroad?
      responses:
        - target: Hayır, sadece Türkiye’de.
          meaning: No, only in Turkey.
        - target: Ayrı paket almanız gerekir.
          meaning: You’d need a separate package.
    ask-sim-id-needed:
      intent: ask_sim_id_needed
      target: Pasaportum gerekiyor mu?
      english: Do you need my passport?
      responses:
        - target: Evet, aslı gerekiyor.
          meaning: Yes, the original.
        - target: Yükleme için gerekmiyor.
          meaning: Not for a top-up.
  Setting up:
    unlock-the-screen:
      speakerRole: staff
      target: Ekran kilidini açar mısınız?
      english: Would you unlock the screen?
      responses:
        - target: Açtım, buyurun.
          meaning: It’s unlocked; here.
        - target: Siz söyleyin, ben yapayım.
          meaning: Tell me what to do and I’ll do it.
    ask-sim-setup:
      intent: ask_sim_setup
      target: Kurulumunu yapar mısınız?
      english: Could you set it up for me?
      responses:
        - target: Tabii, hat bir saat içinde açılır.
          meaning: Of course; the line will be active within an hour.
        - target: Telefonunuz başka operatöre kilitli.
          meaning: Your phone is locked to another network.
    ask-own-number:
      intent: ask_own_number
      target: Yeni numaram ne?
      english: What’s my new number?
      responses:
        - target: Sözleşmenin üstünde yazıyor.
          meaning: It’s written on the contract.
        - target: Hat açılınca mesaj gelecek.
          meaning: You’ll get a message when the line is active.
    top-up-phone:
      intent: top_up_phone
      target: Hattıma para yüklemek istiyorum.
      english: I’d like to top up my phone.
      responses:
        - target: Ne kadar yükleyelim?
          meaning: How much shall we put on?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: lira_amount}
            - target: En küçük paket olsun.
              english: The smallest package.
        - target: Bu başka operatörün hattı.
          meaning: This is another network’s line.
    report-no-data:
      intent: report_no_data
      target: Mobil internetim çalışmıyor.
      english: My mobile data isn’t working.
      responses:
        - target: Paketiniz bitmiş.
          meaning: Your package has run out.
        - target: Telefonu kapatıp açalım.
          meaning: Let’s turn the phone off and on.
  Accessories:
    buy-charger:
      intent: buy_charger
      target: Bu telefon için şarj aleti lazım.
      english: I need a charger for this phone.
      responses:
        - target: Sadece kablo mu, adaptör de mi?
          meaning: Just the cable, or the plug too?
          answers:
            - target: Sadece kablo.
              english: Just the cable.
            - target: İkisi de.
              english: Both.
        - target: Buna uygun olanı kalmadı.
          meaning: We’re out of the kind that fits it.
    buy-plug-adapter:
      intent: buy_plug_adapter
      target: Priz dönüştürücü satıyor musunuz?
      english: Do you sell plug adapters?
      responses:
        - target: Var, bu her fişe uyar.
          meaning: Yes, this fits any plug.
        - target: Elektrikçide bulursunuz.
          meaning: You’ll find one at an electrical shop.
    buy-power-bank:
      intent: buy_power_bank
      target: Taşınabilir şarj cihazı satıyor musunuz?
      english: Do you sell power banks?
      responses:
        - target: Var, iki boy.
          meaning: Yes, in two sizes.
        - target: Yarın gelecek.
          meaning: They’re coming in tomorrow.
  Repairs:
    did-it-get-wet:
      speakerRole: staff
      target: Düştü mü, yoksa ıslandı mı?
      english: Was it dropped, or did it get wet?
      responses:
        - target: Düştü.
          meaning: It was dropped.
        - target: Islandı.
          meaning: It got wet.
        - target: Hiçbiri, kendiliğinden oldu.
          meaning: Neither; it just happened.
    report-broken-screen:
      intent: report_broken_screen
      target: Kırık ekranı değiştirebilir misiniz?
      english: Can you replace the broken screen?
      responses:
        - target: Orijinal mi olsun, yan sanayi mi?
          meaning: An original part or a third-party one?
          answers:
            - target: Orijinal olsun.
              english: An original.
            - target: Ucuz olanı.
              english: The cheaper one.
        - target: Bu modelin ekranı yok.
          meaning: We have no screen for this model.
    report-phone-dead:
      intent: report_phone_dead
      target: Telefonum açılmıyor.
      english: My phone won’t turn on.
      responses:
        - target: Önce şarja takıp bakalım.
          meaning: Let’s put it on charge first.
        - target: Bataryası bozulmuş olabilir.
          meaning: The battery may have failed.
    ask-repair-cost:
      intent: ask_repair_cost
      target: Tamiri ne kadar tutar?
      english: How much will the repair cost?
      responses:
        - target: İşçilik dahil üç bin lira.
          meaning: Three thousand lira including labour.
        - target: Açmadan bir şey diyemem.
          meaning: I can’t say without opening it.
    will-data-be-erased:
      target: İçindeki fotoğraflar silinir mi?
      english: Will the photos on it be erased?
      responses:
        - target: Hayır, bir şey silinmez.
          meaning: No, nothing will be erased.
        - target: Garanti veremem, yedek alın.
          meaning: I can’t guarantee it; make a backup.
    ask-repair-ready:
      intent: ask_repair_ready
      target: Ne zaman hazır olur?
      english: When will it be ready?
      responses:
        - target: Saat beşte gelin.
          meaning: Come at five.
        - target: Parça gelince, en erken yarın.
          meaning: When the part comes, tomorrow at the earliest.
