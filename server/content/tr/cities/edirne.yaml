name: Edirne
countryCode: TR
position: [41.6771, 26.5557]
radiusKm: 12
venues:
  selimiye-mosque:
    name: Selimiye Mosque
    localName: Selimiye Camii
    kind: Mosque
    scenario: place_of_worship
    position: [41.6781, 26.5594]
    matchRadiusM: 120
    note: >-
      Sinan called this his masterpiece. Go in between prayers, shoes in hand, and ask an attendant for the “ters lale”, a tiny upside-down
      tulip under the central platform. Look without touching, as fingers have worn it down.
    phrases:
      way-down-arcade:
        target: Arastaya camiden iniş var mı?
        english: Is there a way down to the arcade?
        responses:
          - target: Avludan merdiven var.
            meaning: There are stairs from the courtyard.
          - target: Dışarıdan da girilir.
            meaning: You can enter from outside too.
      wheres-upside-down-tulip:
        target: Ters lale nerede?
        english: Where’s the upside-down tulip?
        responses:
          - target: Ortadaki mahfilin mermer ayağında.
            meaning: On a marble leg of the central platform.
          - target: Küçük, göstereyim.
            meaning: It’s tiny; I’ll show you.
      dome-bigger-than-hagia:
        isSmallTalk: true
        target: Kubbesi Ayasofya’nınkinden büyük mü?
        english: Is the dome bigger than Hagia Sophia’s?
        responses:
          - target: Çapları hemen hemen aynı.
            meaning: They’re almost the same width.
          - target: Bize sorarsanız daha büyük.
            meaning: If you ask us, it’s bigger.
      how-old-was-sinan:
        isSmallTalk: true
        target: Mimar Sinan burayı kaç yaşında yaptı?
        english: How old was Sinan when he built this?
        responses:
          - target: Seksen civarı.
            meaning: About eighty.
          - target: Seksenini geçmişti, derler.
            meaning: Over eighty, they say.
  bayezid-ii-health-museum:
    name: Bayezid II Health Museum
    localName: Sultan II. Bayezid Külliyesi Sağlık Müzesi
    scenario: museum
    position: [41.6855, 26.5442]
    matchRadiusM: 150
    note: >-
      This Ottoman hospital treated patients with music and water. It lies across the Tunca, so ask a driver for “Sağlık Müzesi”. Keep your
      ticket for the medical school as well; the mosque next door is a place of worship.
    phrases:
      ticket-covers-school:
        target: Bu bilet medresede de geçiyor mu?
        english: Is this ticket valid for the medical school too?
        responses:
          - target: Evet, bütün avlular dahil.
            meaning: Yes, all the courtyards are included.
          - target: Geçiyor, biletinizi saklayın.
            meaning: It is; keep your ticket.
      which-court-has-medical:
        target: Tıp medresesi hangi avluda?
        english: Which court has the medical school?
        responses:
          - target: Yandaki avluda.
            meaning: The next one.
          - target: Çıkarken görürsünüz.
            meaning: You’ll see it on the way out.
      any-old-surgical-tools:
        target: Eski ameliyat aletleri var mı?
        english: Any old surgical tools?
        responses:
          - target: Küçük odalarda.
            meaning: In the small rooms.
          - target: Var, çizimleri de sergileniyor.
            meaning: Yes, and drawings of them are on show too.
      where-was-music-therapy:
        isSmallTalk: true
        target: Müzikle tedavi nerede yapılırdı?
        english: Where was the music therapy given?
        responses:
          - target: Kubbeli salonda.
            meaning: In the domed hall.
          - target: Havuzun başında.
            meaning: By the fountain.
      did-patients-pay:
        isSmallTalk: true
        target: Hastalar para öder miydi?
        english: Did patients pay?
        responses:
          - target: Hayır, vakıf öderdi.
            meaning: No, the foundation did.
          - target: Hayır, ilaç bile bedavaydı.
            meaning: No, even the medicine was free.
  old-mosque:
    name: Old Mosque
    localName: Eski Cami
    kind: Mosque
    scenario: place_of_worship
    position: [41.6767, 26.5557]
    note: >-
      Giant black calligraphy covers the walls of “Eski Cami”. The inscriptions are sacred names, so do not lean on them for a photo. People
      pray beneath them all day; wait until a spot is free before going close.
    phrases:
      which-way-three-balcony:
        target: Üç Şerefeli ne tarafta?
        english: Which way is the Three-Balcony Mosque?
        responses:
          - target: Meydanı geçin.
            meaning: Cross the square.
          - target: Şu burmalı minaresi olan cami.
            meaning: It’s that mosque with the spiral minaret.
      wheres-stone-from-kaaba:
        target: Kâbe’den gelen taş nerede?
        english: Where’s the stone from the Kaaba?
        responses:
          - target: Mihrabın sağında.
            meaning: Right of the prayer niche.
          - target: Şurada, camın arkasındaki küçük taş.
            meaning: There, the small stone behind the glass.
      what-giant-writing-say:
        isSmallTalk: true
        target: Duvarda dev harflerle ne yazıyor?
        english: What do the giant letters on the wall say?
        responses:
          - target: Allah yazıyor.
            meaning: It says Allah.
          - target: Peygamberin adı.
            meaning: The Prophet’s name.
      imam-preach-holding-sword:
        isSmallTalk: true
        target: İmam hutbeye kılıçla mı çıkıyor?
        english: Does the imam preach holding a sword?
        responses:
          - target: Evet, cuma günleri.
            meaning: Yes, on Fridays.
          - target: Evet, eski bir gelenek.
            meaning: Yes, it’s an old tradition.
  ali-pasa-bazaar:
    name: Ali Paşa Bazaar
    localName: Ali Paşa Çarşısı
    scenario: bazaar
    position: [41.6762, 26.552]
    matchRadiusM: 130
    note: >-
      Sinan designed this long covered street, where locals shop for everyday things. Ask for “meyve sabunu”, the fruit-shaped soap, and
      have it wrapped apart from any sweets. Bargaining is gentle here, and best kept for buying several.
    phrases:
      where-find-almond-paste:
        target: Badem ezmesini nerede bulabilirim?
        english: Where will I find almond paste?
        responses:
          - target: Orta kapının yanında.
            meaning: By the middle gate.
          - target: Bizde var, taze.
            meaning: We have it, fresh.
      these-fruits-soap:
        target: Bu meyveler sabun mu?
        english: Are these fruits soap?
        responses:
          - target: Evet, koklayın.
            meaning: Yes, smell them.
          - target: Evet, yemeyin!
            meaning: Yes, don’t eat them!
      kavala-biscuits-crumble:
        target: Kavala kurabiyesi yolda dağılır mı?
        english: Will the Kavala biscuits crumble on the journey?
        responses:
          - target: Kutuda dağılmaz.
            meaning: Not in the box.
          - target: Bavulun en üstüne koyun.
            meaning: Pack them at the top of your case.
      whats-mirrored-broom:
        isSmallTalk: true
        target: Aynalı süpürge ne için?
        english: What’s the mirrored broom for?
        responses:
          - target: Gelin çeyizi için.
            meaning: For a bride’s trousseau.
          - target: Artık süs olarak alıyorlar.
            meaning: People buy it as an ornament now.
  aydin-tava-ciger:
    name: Aydın Tava Ciğer
    scenario: restaurant
    position: [41.675, 26.5528]
    matchRadiusM: 90
    note: >-
      Thin-sliced fried liver is Edirne’s dish. Queue outside until a waiter calls you, then simply say how many portions. The fried dried
      peppers are fierce, so nibble one first, and free the table when you finish.
    phrases:
      one-portion-fried-liver:
        target: Bir porsiyon tava ciğer.
        english: One portion of fried liver.
        responses:
          - target: Yanına cacık ister misiniz?
            meaning: Cucumber yoghurt with it?
          - target: Hemen geliyor, sıcak sıcak.
            meaning: Coming right up, piping hot.
      fried-pepper-very-hot:
        target: Kızarmış biber çok mu acı?
        english: Is the fried pepper very hot?
        responses:
          - target: Çok acı, ucundan ısırın.
            meaning: Very; just nibble the tip.
          - target: Acıdır, yanına ayran alın.
            meaning: It is; have an ayran with it.
      liver-calfs-or-lambs:
        target: Ciğer dana mı, kuzu mu?
        english: Is the liver calf’s or lamb’s?
        responses:
          - target: Dana ciğeri.
            meaning: Calf’s.
          - target: Dana, unlayıp kızartıyoruz.
            meaning: Calf’s; we flour it and fry it.
      whats-someone-who-dislikes:
        target: Ciğer sevmeyene ne var?
        english: What’s there for someone who dislikes liver?
        responses:
          - target: Çorba var mı, bir sorayım.
            meaning: Let me ask if there’s soup.
          - target: Bizde sadece ciğer var.
            meaning: We only do liver.
  meric-bridge:
    name: Meriç Bridge
    localName: Meriç Köprüsü
    kind: Bridge
    scenario: outdoor_sight
    position: [41.6633, 26.5521]
    matchRadiusM: 200
    note: >-
      This Ottoman stone bridge leads towards Karaağaç, and its footway is narrow, so walk in single file. In the tea gardens on the far
      bank, sit first and ask for a “semaver” to share. The Greek border is near; photograph nothing military.
    phrases:
      old-karaagac-station-far:
        target: Karaağaç’taki eski gar uzak mı?
        english: Is the old Karaağaç station far?
        responses:
          - target: İki kilometre kadar.
            meaning: About two kilometres.
          - target: Biraz uzak, minibüse binin.
            meaning: It’s a fair way; take the minibus.
      get-samovar-by-river:
        target: Nehir kenarında semaver çayı içebileceğimiz bir yer var mı?
        english: Is there somewhere by the river to have samovar tea?
        responses:
          - target: Var, karşı kıyıdaki çay bahçelerinde.
            meaning: Yes, in the tea gardens on the far bank.
          - target: Su yüksek, bahçeler kapalı.
            meaning: The river’s high; the gardens are shut.
      whats-pavilion-mid-bridge:
        isSmallTalk: true
        target: Köprünün ortasındaki köşk ne?
        english: What’s the pavilion mid-bridge?
        responses:
          - target: Seyir köşkü.
            meaning: A viewing pavilion.
          - target: Padişahın dinlenme yeriymiş.
            meaning: They say it was the sultan’s resting spot.
      how-far-greek-border:
        isSmallTalk: true
        target: Yunanistan sınırı ne kadar uzakta?
        english: How far is the Greek border?
        responses:
          - target: Birkaç kilometre.
            meaning: A few kilometres.
          - target: Çok yakın, arabayla on dakika.
            meaning: Very close, ten minutes by car.
