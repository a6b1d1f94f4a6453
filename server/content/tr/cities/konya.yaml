name: Konya
countryCode: TR
position: [37.872, 32.493]
radiusKm: 45
venues:
  mevlana-museum:
    name: Mevlana Museum
    localName: Mevlana Müzesi
    kind: Shrine
    scenario: museum
    position: [37.8707, 32.505]
    matchRadiusM: 120
    note: >-
      Rumi’s tomb is a place of pilgrimage. Dress modestly and give way to people praying.
    phrases:
      need-shoe-covers-tomb:
        target: Türbe için galoş gerekli mi?
        english: Do I need shoe covers for the tomb?
        responses:
          - target: Evet, kapıdan alın.
            meaning: Yes, take some at the door.
          - target: Bugün gerek yok.
            meaning: Not today.
      which-rumis-tomb:
        target: Mevlana’nın sandukası hangisi?
        english: Which is Rumi’s tomb?
        responses:
          - target: Yeşil kubbenin altındaki.
            meaning: The one under the green dome.
          - target: En büyük olan.
            meaning: The largest.
      wheres-oldest-masnavi:
        target: En eski Mesnevi nerede?
        english: Where’s the oldest Masnavi?
        responses:
          - target: İlerideki vitrinde.
            meaning: In a case further on.
          - target: Yan bölümde.
            meaning: In the next section.
      visit-dervish-cells:
        target: Derviş hücreleri gezilebiliyor mu?
        english: Can you visit the dervish cells?
        responses:
          - target: Evet, avlunun çevresinde.
            meaning: Yes, round the courtyard.
          - target: Tabii, mutfağı da mutlaka görün.
            meaning: Of course; be sure to see the kitchen too.
  mevlana-cultural-centre:
    name: Mevlana Cultural Centre
    localName: Mevlana Kültür Merkezi
    kind: Ceremony Hall
    scenario: attraction
    position: [37.87, 32.518]
    matchRadiusM: 200
    note: >-
      Whirling ceremonies are held in this large hall. They are worship, so avoid flash and applause.
    phrases:
      whens-whirling-ceremony:
        answerInput: time
        target: Sema töreni ne zaman?
        english: When’s the whirling ceremony?
        responses:
          - target: Cumartesi akşamı.
            meaning: Saturday evening.
          - target: Programa bakalım.
            meaning: Let’s check the programme.
      may-leave-during-ceremony:
        target: Sema sırasında çıkabilir miyim?
        english: May I leave during the ceremony?
        responses:
          - target: Lütfen sonunu bekleyin.
            meaning: Please wait for the end.
          - target: Çıkacaksanız kapıya yakın oturun.
            meaning: If you’ll be leaving, sit near the door.
      any-tickets-december-ceremonies:
        target: Aralık ayındaki törenlere bilet var mı?
        english: Any tickets for the December ceremonies?
        responses:
          - target: İnternetten satılıyor.
            meaning: They’re sold online.
          - target: Son gece dolu.
            meaning: The last night is full.
      why-dervishs-hand-raised:
        isSmallTalk: true
        target: Semazenin neden bir eli yukarı, bir eli aşağı bakıyor?
        english: Why does the dervish turn one hand up and one hand down?
        responses:
          - target: Hak’tan alır, halka verir.
            meaning: He receives from God and gives to people.
          - target: Törenden önce anlatacaklar.
            meaning: They’ll explain before the ceremony.
  alaeddin-mosque:
    name: Alaeddin Mosque
    localName: Alaeddin Camii
    kind: Mosque
    scenario: place_of_worship
    position: [37.8735, 32.4927]
    matchRadiusM: 100
    note: >-
      The Seljuk royal mosque stands on the central mound; ask for “Alaeddin Tepesi” and walk up through the park. Konya is devout, so cover
      arms and legs. People pause to pray at the sultans’ tombs in the courtyard; give them room.
    phrases:
      step-free-way-up:
        target: Tepeye çıkan merdivensiz bir yol var mı?
        english: Is there a way up the mound without steps?
        responses:
          - target: Var, öbür taraftan dolaşın.
            meaning: Yes, go round the other side.
          - target: Var ama biraz yokuş.
            meaning: Yes, but it’s a bit of a slope.
      where-seljuk-sultans-buried:
        target: Selçuklu sultanları nerede yatıyor?
        english: Where are the Seljuk sultans buried?
        responses:
          - target: Avludaki türbede.
            meaning: In the courtyard tomb.
          - target: Arka kapıdan geçin.
            meaning: Go through the back door.
      where-palace-remains:
        target: Sarayın kalıntısı nerede?
        english: Where are the palace remains?
        responses:
          - target: Tepenin eteğinde.
            meaning: At the foot of the hill.
          - target: Tepenin kuzey tarafında.
            meaning: On the north side of the hill.
      why-columns-different:
        isSmallTalk: true
        target: Sütunlar neden farklı?
        english: Why are the columns different?
        responses:
          - target: Eski yapılardan alınmış.
            meaning: They’re from older buildings.
          - target: Çoğu Bizans yapılarından getirilmiş.
            meaning: Most were brought from Byzantine buildings.
      pulpit-ebony:
        isSmallTalk: true
        target: Minber abanoz mu?
        english: Is the pulpit ebony?
        responses:
          - target: Evet, çivisiz.
            meaning: Yes, without nails.
          - target: Evet, çok eski.
            meaning: Yes, very old.
  karatay-madrasa:
    name: Karatay Madrasa
    localName: Karatay Medresesi
    scenario: museum
    position: [37.8749, 32.4929]
    note: >-
      This Seljuk college is now a tile museum, across the road from the Alaeddin mound. Ask for “Karatay Müzesi”, since Karatay is also a
      whole district. Mind the pool in the floor as you look up at the starry dome.
    phrases:
      photograph-dome:
        target: Kubbedeki çinilerin fotoğrafını çekebilir miyim?
        english: May I photograph the tiles in the dome?
        responses:
          - target: Çekebilirsiniz ama flaşsız.
            meaning: You may, but without flash.
          - target: Tabii, yalnız havuza dikkat edin.
            meaning: Of course, just mind the pool.
      where-kubadabad-tiles:
        target: Kubadabad çinileri nerede?
        english: Where are the Kubadabad tiles?
        responses:
          - target: Yan odada, vitrinde.
            meaning: In cases in the side room.
          - target: Şu yıldız şeklinde olanlar.
            meaning: They’re those star-shaped ones.
      looking-double-headed-eagle:
        target: Çift başlı kartalı arıyorum.
        english: I’m looking for the double-headed eagle.
        responses:
          - target: Şu çinide.
            meaning: On that tile.
          - target: Ortadaki vitrinde.
            meaning: In the middle case.
      domes-pattern-sky:
        isSmallTalk: true
        target: Kubbedeki desen gökyüzünü mü anlatıyor?
        english: Does the dome’s pattern represent the sky?
        responses:
          - target: Evet, yıldızları temsil ediyor.
            meaning: Yes, it stands for the stars.
          - target: Öyle yorumlanır.
            meaning: That’s how it’s read.
      what-was-taught-here:
        isSmallTalk: true
        target: Burada ne okutulurdu?
        english: What was taught here?
        responses:
          - target: Din ve hukuk.
            meaning: Religion and law.
          - target: Daha çok hadis.
            meaning: Mostly the Prophet’s sayings.
  sille:
    name: Sille
    kind: Village
    scenario: outdoor_sight
    position: [37.9275, 32.418]
    matchRadiusM: 400
    note: >-
      This old Greek and Turkish village is where Konya families come for weekend breakfast. Ask for “serpme kahvaltı”, the shared spread,
      which is charged per person. Check the last bus back, and keep out of the crumbling caves.
    phrases:
      wheres-st-helenas-church:
        target: Aya Elenia Kilisesi nerede?
        english: Where’s St Helena’s Church?
        responses:
          - target: Köyün sonunda.
            meaning: At the end of the village.
          - target: Dereyi izleyin.
            meaning: Follow the stream.
      climb-hillside-caves:
        target: Yamaçtaki mağaralara çıkılır mı?
        english: Can you climb to the hillside caves?
        responses:
          - target: Bazılarına çıkılır.
            meaning: You can to some of them.
          - target: Çıkmayın, taş düşebilir.
            meaning: Don’t; rocks may fall.
      time-museum-hill:
        target: Zaman Müzesi tepede mi?
        english: Is the Time Museum on the hill?
        responses:
          - target: Evet, küçük şapelde.
            meaning: Yes, in the little chapel.
          - target: Evet, kiliseden yukarı çıkın.
            meaning: Yes, go up from the church.
      where-sille-candles-made:
        target: Sille mumu nerede yapılıyor?
        english: Where are Sille candles made?
        responses:
          - target: Çarşıdaki atölyede.
            meaning: At the workshop in the centre.
          - target: Burada, buyurun.
            meaning: Here, come in.
  catalhoyuk:
    name: Çatalhöyük
    kind: Ancient Site
    scenario: outdoor_sight
    position: [37.6675, 32.8283]
    matchRadiusM: 400
    note: >-
      This Neolithic town is about nine thousand years old. Arrange your return transport first.
    phrases:
      both-excavation-shelters-open:
        target: İki kazı alanı da açık mı?
        english: Are both excavation shelters open?
        responses:
          - target: İkisi de açık.
            meaning: Both are.
          - target: Sadece kuzeydeki açık.
            meaning: Only the north one.
      transport-to-konya:
        target: Buradan Konya’ya nasıl dönebilirim?
        english: How can I get back to Konya from here?
        responses:
          - target: Taksiyle Çumra’ya gidin, oradan otobüs var.
            meaning: Take a taxi to Çumra; there’s a bus from there.
          - target: Buradan araç zor bulunur, taksi çağıralım.
            meaning: Transport’s scarce here; let’s call a taxi.
      may-enter-replica-house:
        target: Örnek eve girebilir miyim?
        english: May I enter the replica house?
        responses:
          - target: Evet, başınıza dikkat.
            meaning: Yes, mind your head.
          - target: Grup çıksın, sonra.
            meaning: Once the group’s out.
      were-houses-entered-from:
        isSmallTalk: true
        target: Evlere çatıdan mı girilirdi?
        english: Were the houses entered from the roof?
        responses:
          - target: Evet, merdivenle.
            meaning: Yes, by ladder.
          - target: Evet, çünkü sokak yoktu.
            meaning: Yes, because there were no streets.
      where-did-they-bury:
        isSmallTalk: true
        target: Ölüleri nereye gömerlerdi?
        english: Where did they bury their dead?
        responses:
          - target: Evlerin tabanının altına.
            meaning: Under the floors of the houses.
          - target: Şu çukurlara.
            meaning: In those pits.
  konya-station:
    name: Konya Station
    localName: Konya Garı
    scenario: train_station
    position: [37.8655, 32.476]
    matchRadiusM: 180
    note: >-
      Konya has this central station and another at Selçuklu. Check which is on your ticket, and tell the taxi driver “Konya Garı” or
      “Selçuklu Garı”. Have your passport ready for the high-speed ticket check.
    phrases:
      train-from-here-or:
        target: Trenim buradan mı kalkıyor, Selçuklu’dan mı?
        english: Is my train from here or Selçuklu?
        responses:
          - target: İkisinde de durur.
            meaning: It stops at both.
          - target: Biletinizi göreyim.
            meaning: Let me see your ticket.
      which-minibus-goes-rumis:
        target: Mevlana’ya hangi dolmuş gider?
        english: Which minibus goes to Rumi’s tomb?
        responses:
          - target: Caddeden geçenler.
            meaning: Those on the main road.
          - target: Dolmuş beklemeyin, taksiyle on dakika.
            meaning: Don’t wait for one; it’s ten minutes by taxi.
      any-ankara-train-after:
        target: Semadan sonra Ankara treni var mı?
        english: Any Ankara train after the ceremony?
        responses:
          - target: Son tren dokuzda.
            meaning: The last is at nine.
          - target: Yetişemezsiniz, sabah gidin.
            meaning: You won’t make it; go in the morning.
      fast-train-karaman:
        target: Karaman’a hızlı tren var mı?
        english: Is there a fast train to Karaman?
        responses:
          - target: Var, kırk dakika.
            meaning: Yes, forty minutes.
          - target: Sonraki tren akşam.
            meaning: The next is this evening.
