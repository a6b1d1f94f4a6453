name: Edirne
countryCode: TR
position: [41.6771, 26.5557]
radiusKm: 12
venues:
  selimiye-mosque:
    name: Selimiye Mosque
    localName: Selimiye Camii
    scenario: museum
    kind: Mosque
    position: [41.6781, 26.5594]
    matchRadiusM: 120
    note: Sinan called this his masterpiece. Stand under the dome between prayers.
    phrases:
      wheres-upside-down-tulip:
        target: Ters lale nerede?
        english: Where’s the upside-down tulip?
        responses:
          - target: Ortadaki mermer ayakta.
            meaning: On a marble leg in the middle.
          - target: Küçük, göstereyim.
            meaning: It’s tiny; I’ll show you.
      dome-bigger-than-hagia:
        target: Kubbe Ayasofya’dan büyük mü?
        english: Is the dome bigger than Hagia Sophia’s?
        responses:
          - target: Çapı çok yakın.
            meaning: The width is very close.
          - target: Bize göre büyük.
            meaning: We think so.
      how-old-was-sinan:
        target: Sinan o zaman kaç yaşındaydı?
        english: How old was Sinan then?
        responses:
          - target: Seksen civarı.
            meaning: About eighty.
          - target: Ustalık eseri bu.
            meaning: This is his masterpiece.
      way-down-arcade:
        target: Arastaya camiden iniş var mı?
        english: Is there a way down to the arcade?
        responses:
          - target: Avludan merdiven var.
            meaning: There are stairs from the courtyard.
          - target: Dışarıdan da girilir.
            meaning: You can enter from outside too.
  bayezid-ii-health-museum:
    name: Bayezid II Health Museum
    localName: Sultan II. Bayezid Külliyesi Sağlık Müzesi
    scenario: museum
    position: [41.6855, 26.5442]
    matchRadiusM: 150
    note: This Ottoman hospital treated patients with music and water. Figures recreate its wards.
    phrases:
      where-was-music-therapy:
        target: Müzikle tedavi nerede yapılırdı?
        english: Where was the music therapy given?
        responses:
          - target: Kubbeli salonda.
            meaning: In the domed hall.
          - target: Havuzun başında.
            meaning: By the fountain.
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
          - target: Çizimleri de var.
            meaning: There are drawings too.
      did-patients-pay:
        target: Hastalar para öder miydi?
        english: Did patients pay?
        responses:
          - target: Hayır, vakıf öderdi.
            meaning: No, the foundation did.
          - target: İlaç da bedavaydı.
            meaning: Medicine was free too.
  old-mosque:
    name: Old Mosque
    localName: Eski Cami
    scenario: museum
    kind: Mosque
    position: [41.6767, 26.5557]
    note: Giant black calligraphy covers these walls. People pray beneath it all day.
    phrases:
      what-giant-writing-say:
        target: Duvardaki dev yazı ne diyor?
        english: What does the giant writing say?
        responses:
          - target: Allah yazıyor.
            meaning: It says Allah.
          - target: Peygamberin adı.
            meaning: The Prophet’s name.
      wheres-stone-from-kaaba:
        target: Kâbe’den gelen taş nerede?
        english: Where’s the stone from the Kaaba?
        responses:
          - target: Mihrabın sağında.
            meaning: Right of the prayer niche.
          - target: Küçük, camın içinde.
            meaning: It’s small, behind glass.
      imam-preach-holding-sword:
        target: İmam hutbeye kılıçla mı çıkıyor?
        english: Does the imam preach holding a sword?
        responses:
          - target: Cuma günleri, evet.
            meaning: On Fridays, yes.
          - target: Eski bir gelenek.
            meaning: It’s an old tradition.
      which-way-three-balcony:
        target: Üç Şerefeli ne tarafta?
        english: Which way is the Three-Balcony Mosque?
        responses:
          - target: Meydanı geçin.
            meaning: Cross the square.
          - target: Burmalı minareye bakın.
            meaning: Look for the spiral minaret.
  ali-pasa-bazaar:
    name: Ali Paşa Bazaar
    localName: Ali Paşa Çarşısı
    scenario: bazaar
    position: [41.6762, 26.552]
    matchRadiusM: 130
    note: Sinan designed this long covered street. Fruit-shaped soaps are the local souvenir.
    phrases:
      these-fruits-soap:
        target: Bu meyveler sabun mu?
        english: Are these fruits soap?
        responses:
          - target: Evet, koklayın.
            meaning: Yes, smell them.
          - target: Evet, yemeyin!
            meaning: Yes, don’t eat them!
      whats-mirrored-broom:
        target: Aynalı süpürge ne için?
        english: What’s the mirrored broom for?
        responses:
          - target: Gelin çeyizi için.
            meaning: For a bride’s trousseau.
          - target: Şimdi süs.
            meaning: It’s an ornament now.
      where-find-almond-paste:
        target: Badem ezmesi nerede bulurum?
        english: Where will I find almond paste?
        responses:
          - target: Orta kapının yanında.
            meaning: By the middle gate.
          - target: Bizde var, taze.
            meaning: We have it, fresh.
      kavala-biscuits-crumble:
        target: Kavala kurabiyesi dağılır mı?
        english: Do the Kavala biscuits crumble?
        responses:
          - target: Kutuda dağılmaz.
            meaning: Not in the box.
          - target: Üste koyun.
            meaning: Pack them on top.
  aydin-tava-ciger:
    name: Aydın Tava Ciğer
    scenario: restaurant
    position: [41.675, 26.5528]
    matchRadiusM: 90
    note: Thin-sliced fried liver is Edirne’s dish. Expect a queue, and treat the dried peppers with caution.
    phrases:
      one-portion-fried-liver:
        target: Bir porsiyon tava ciğer.
        english: One portion of fried liver.
        responses:
          - target: Yanına cacık ister misiniz?
            meaning: Cucumber yoghurt with it?
          - target: Hemen tavadan geliyor.
            meaning: Coming straight from the pan.
      fried-pepper-very-hot:
        target: Kızarmış biber çok mu acı?
        english: Is the fried pepper very hot?
        responses:
          - target: Çok, az ısırın.
            meaning: Very; take a small bite.
          - target: Ayran hazır olsun.
            meaning: Have ayran ready.
      liver-calfs-or-lambs:
        target: Ciğer dana mı, kuzu mu?
        english: Is the liver calf’s or lamb’s?
        responses:
          - target: Dana ciğeri.
            meaning: Calf’s.
          - target: Dana, una batırıyoruz.
            meaning: Calf’s, dipped in flour.
      whats-someone-who-dislikes:
        target: Ciğer sevmeyene ne var?
        english: What’s there for someone who dislikes liver?
        responses:
          - target: Çorbayı sorayım.
            meaning: I’ll ask about soup.
          - target: Bizde sadece ciğer.
            meaning: We only do liver.
  meric-bridge:
    name: Meriç Bridge
    localName: Meriç Köprüsü
    scenario: museum
    kind: Bridge
    position: [41.6633, 26.5521]
    matchRadiusM: 200
    note: This Ottoman stone bridge leads towards Karaağaç. Tea gardens line the far bank.
    phrases:
      whats-pavilion-mid-bridge:
        target: Köprünün ortasındaki köşk ne?
        english: What’s the pavilion mid-bridge?
        responses:
          - target: Seyir köşkü.
            meaning: A viewing pavilion.
          - target: Tavanı resimli.
            meaning: Its ceiling is painted.
      old-karaagac-station-far:
        target: Karaağaç’taki eski gar uzak mı?
        english: Is the old Karaağaç station far?
        responses:
          - target: İki kilometre kadar.
            meaning: About two kilometres.
          - target: Minibüse binin.
            meaning: Take the minibus.
      how-far-greek-border:
        target: Yunanistan sınırı ne kadar uzakta?
        english: How far is the Greek border?
        responses:
          - target: Birkaç kilometre.
            meaning: A few kilometres.
          - target: Bu yolun devamında.
            meaning: Further along this road.
      get-samovar-by-river:
        target: Nehir kenarında semaver var mı?
        english: Can we get a samovar by the river?
        responses:
          - target: Karşı kıyıda.
            meaning: On the far bank.
          - target: Su yüksek, bahçeler kapalı.
            meaning: The river’s high; the gardens are shut.
