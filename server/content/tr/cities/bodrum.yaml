name: Bodrum
countryCode: TR
position: [37.0344, 27.4305]
radiusKm: 40
venues:
  bodrum-castle:
    name: Bodrum Castle
    localName: Bodrum Kalesi
    scenario: museum
    kind: Castle
    position: [37.0317, 27.429]
    matchRadiusM: 150
    note: The crusader castle houses an underwater archaeology museum. Expect many steps.
    phrases:
      wheres-uluburun-wreck:
        target: Uluburun batığı nerede?
        english: Where’s the Uluburun wreck?
        responses:
          - target: Üst avluda.
            meaning: In the upper court.
          - target: Planda göstereyim.
            meaning: I’ll show you on the plan.
      which-english-tower:
        target: İngiliz Kulesi hangisi?
        english: Which is the English Tower?
        responses:
          - target: Aslanlı olan.
            meaning: The one with the lion.
          - target: Deniz tarafındaki köşede.
            meaning: On the seaward corner.
      glass-wreck-hall-open:
        target: Cam batığı salonu açık mı?
        english: Is the glass wreck hall open?
        responses:
          - target: Açık, içerisi karanlık.
            meaning: Yes; it’s dark inside.
          - target: Öğlen kapalı.
            meaning: It’s shut at midday.
      what-did-amphorae-carry:
        target: Amforalar ne taşırdı?
        english: What did the amphorae carry?
        responses:
          - target: Şarap ve yağ.
            meaning: Wine and oil.
          - target: Bazen balık.
            meaning: Sometimes fish.
  mausoleum-at-halicarnassus:
    name: Mausoleum at Halicarnassus
    localName: Halikarnas Mozolesi
    scenario: museum
    kind: Ancient site
    position: [37.0379, 27.4241]
    note: Only foundations remain of this ancient Wonder. See the model first.
    phrases:
      where-did-mausoleums-stones:
        target: Mozolenin taşları nereye gitti?
        english: Where did the Mausoleum’s stones go?
        responses:
          - target: Kalede kullanıldı.
            meaning: They were used in the castle.
          - target: Heykeller Londra’da.
            meaning: The statues are in London.
      where-was-burial-chamber:
        target: Mezar odası neredeydi?
        english: Where was the burial chamber?
        responses:
          - target: Ortadaki çukurda.
            meaning: In the central pit.
          - target: Merdivenin altında.
            meaning: At the foot of the steps.
      how-tall-was-monument:
        target: Anıt ne kadar yüksekti?
        english: How tall was the monument?
        responses:
          - target: Kırk beş metre kadar.
            meaning: About forty-five metres.
          - target: Makete bakın.
            meaning: Look at the model.
      these-reliefs-copies:
        target: Bu kabartmalar kopya mı?
        english: Are these reliefs copies?
        responses:
          - target: Çoğu kopya.
            meaning: Most are.
          - target: Şu parça gerçek.
            meaning: That piece is real.
  ancient-theatre:
    name: Ancient Theatre
    localName: Bodrum Antik Tiyatrosu
    scenario: museum
    kind: Ancient theatre
    position: [37.04, 27.4216]
    note: The theatre faces the castle from above the main road. Cross with care.
    phrases:
      any-concerts-here-summer:
        target: Bu yaz burada konser var mı?
        english: Any concerts here this summer?
        responses:
          - target: Program kapıda.
            meaning: The programme’s on the gate.
          - target: Bu gece var.
            meaning: There’s one tonight.
      which-row-has-castle:
        target: Kale hangi sıradan görünür?
        english: Which row has the castle view?
        responses:
          - target: Üst sıralardan.
            meaning: The upper rows.
          - target: Ortaya çıkın.
            meaning: Climb to the middle.
      where-cross-main-road:
        target: Ana yolu nereden geçeyim?
        english: Where do I cross the main road?
        responses:
          - target: İlerideki geçitten.
            meaning: At the crossing further on.
          - target: Buradan geçmeyin.
            meaning: Don’t cross here.
      myndos-gate-far:
        target: Myndos Kapısı uzak mı?
        english: Is the Myndos Gate far?
        responses:
          - target: On beş dakika batıda.
            meaning: Fifteen minutes west.
          - target: Yürünür, yokuş aşağı.
            meaning: It’s walkable, downhill.
  zeki-muren-arts-museum:
    name: Zeki Müren Arts Museum
    localName: Zeki Müren Sanat Müzesi
    scenario: museum
    position: [37.0322, 27.4395]
    note: The beloved singer spent his last years in this house. His stage costumes are the highlight.
    phrases:
      where-stage-costumes:
        target: Sahne kostümleri nerede?
        english: Where are the stage costumes?
        responses:
          - target: Vitrinlerde, içeride.
            meaning: In the cases inside.
          - target: Üst kata da bakın.
            meaning: Look upstairs too.
      his-song-playing:
        target: Çalan şarkı onun mu?
        english: Is that his song playing?
        responses:
          - target: Evet, kendi sesi.
            meaning: Yes, his own voice.
          - target: Hep onu çalarız.
            meaning: We always play him.
      was-car-garden-his:
        target: Bahçedeki araba onun muydu?
        english: Was the car in the garden his?
        responses:
          - target: Evet, kendi arabası.
            meaning: Yes, his own.
          - target: Evet, dokunmayın lütfen.
            meaning: Yes; please don’t touch.
      did-he-draw-these:
        target: Bu desenleri kendisi mi çizdi?
        english: Did he draw these designs?
        responses:
          - target: Evet, okulunu okudu.
            meaning: Yes, he trained in it.
          - target: Kostümleri de.
            meaning: The costumes too.
  bodrum-maritime-museum:
    name: Bodrum Maritime Museum
    localName: Bodrum Deniz Müzesi
    scenario: museum
    position: [37.0343, 27.4303]
    note: Model boats tell of the town’s sponge divers. A large shell collection is upstairs.
    phrases:
      how-gulet-tirhandil-differ:
        target: Gulet ile tırhandil farkı ne?
        english: How do a gulet and a tırhandil differ?
        responses:
          - target: Tırhandilin iki ucu sivri.
            meaning: A tırhandil is pointed at both ends.
          - target: Makette göstereyim.
            meaning: I’ll show you on a model.
      how-did-sponge-divers:
        target: Süngerciler nasıl dalardı?
        english: How did the sponge divers dive?
        responses:
          - target: Bu başlıkla.
            meaning: With this helmet.
          - target: Önceleri nefesle.
            meaning: At first on one breath.
      shells-upstairs:
        target: Deniz kabukları üstte mi?
        english: Are the shells upstairs?
        responses:
          - target: Evet, binlerce.
            meaning: Yes, thousands.
          - target: Merdiven solda.
            meaning: Stairs on the left.
      who-fisherman-halicarnassus:
        target: Halikarnas Balıkçısı kim?
        english: Who is the Fisherman of Halicarnassus?
        responses:
          - target: Ünlü bir yazar.
            meaning: A famous writer.
          - target: Eşyaları burada.
            meaning: His belongings are here.
  bitez-beach:
    name: Bitez Beach
    localName: Bitez Plajı
    scenario: beach
    position: [37.0265, 27.383]
    matchRadiusM: 500
    note: This shallow bay suits children and windsurfers. Cafés provide most loungers.
    phrases:
      where-windsurfing-lessons-given:
        target: Sörf dersi nerede veriliyor?
        english: Where are windsurfing lessons given?
        responses:
          - target: Koyun ucunda.
            meaning: At the end of the bay.
          - target: Rüzgâr öğlen çıkar.
            meaning: The wind rises at noon.
      wheres-bitez-ice-cream:
        target: Bitez dondurması nerede?
        english: Where’s the Bitez ice cream shop?
        responses:
          - target: Sahil yolunda.
            meaning: On the shore path.
          - target: Camiye doğru.
            meaning: Towards the mosque.
      mandarin-pop:
        target: Mandalina gazozu var mı?
        english: Have you mandarin pop?
        responses:
          - target: Var, Bodrum malı.
            meaning: Yes, made in Bodrum.
          - target: Taze suyu var.
            meaning: There’s fresh juice.
      any-boats-aquarium-bay:
        target: Akvaryum Koyu’na tekne var mı?
        english: Any boats to Aquarium Bay?
        responses:
          - target: Sabah iskeleden.
            meaning: Mornings, from the jetty.
          - target: Bugünkü kalktı.
            meaning: Today’s has left.
  gumusluk:
    name: Gümüşlük
    scenario: meyhane
    kind: Fishing village
    position: [37.054, 27.235]
    matchRadiusM: 400
    note: Fish restaurants set tables at the water’s edge. Have fish weighed and priced first.
    phrases:
      wed-table-waters-edge:
        target: Suyun kenarında masa istiyoruz.
        english: We’d like a table at the water’s edge.
        responses:
          - target: Gün batımına dolu.
            meaning: Full for sunset.
          - target: Ayaklarınız ıslanabilir.
            meaning: Your feet may get wet.
      cross-rabbit-island:
        target: Tavşan Adası’na geçiliyor mu?
        english: Can you cross to Rabbit Island?
        responses:
          - target: Ada kazı alanı, kapalı.
            meaning: It’s a dig site, and closed.
          - target: Kıyıdan bakın.
            meaning: Look from the shore.
      any-stuffed-courgette-flowers:
        target: Kabak çiçeği dolması var mı?
        english: Any stuffed courgette flowers?
        responses:
          - target: Bu sabah yaptık.
            meaning: We made them this morning.
          - target: Sadece yazın olur.
            meaning: Only in summer.
      wheres-sunken-city:
        target: Batık şehir nerede?
        english: Where’s the sunken city?
        responses:
          - target: Adanın çevresinde.
            meaning: Around the island.
          - target: Duvarlar suyun altında.
            meaning: The walls are underwater.
  milasbodrum-airport:
    name: Milas–Bodrum Airport
    localName: Milas-Bodrum Havalimanı
    scenario: airport
    position: [37.248, 27.67]
    matchRadiusM: 1500
    note: The airport is about forty minutes from Bodrum. Resorts on the peninsula need a further minibus.
    phrases:
      bodrum-shuttle-wait-flight:
        target: Bodrum servisi uçağı bekler mi?
        english: Does the Bodrum shuttle wait for the flight?
        responses:
          - target: Evet, uçağa göre kalkar.
            meaning: Yes, it’s timed to flights.
          - target: Bagajı alıp hemen gelin.
            meaning: Get your bags and come straight out.
      how-get-yalikavak:
        target: Yalıkavak’a nasıl giderim?
        english: How do I get to Yalıkavak?
        responses:
          - target: Otogardan dolmuşla.
            meaning: By minibus from the bus station.
          - target: Taksiyle bir saat.
            meaning: An hour by taxi.
      get-off-torba-junction:
        target: Torba kavşağında inebilir miyim?
        english: Can I get off at the Torba junction?
        responses:
          - target: Olur, hatırlatın.
            meaning: Yes, remind me.
          - target: Bavulu öne koyun.
            meaning: Put your case in front.
      make-kos-ferry:
        target: Kos feribotuna yetişir miyim?
        english: Will I make the Kos ferry?
        responses:
          - target: Feribot kaçta?
            meaning: When’s the ferry?
          - target: Taksiyle belki.
            meaning: By taxi, perhaps.
