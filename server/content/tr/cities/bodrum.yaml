name: Bodrum
countryCode: TR
position: [37.0344, 27.4305]
radiusKm: 40
venues:
  bodrum-castle:
    name: Bodrum Castle
    localName: Bodrum Kalesi
    kind: Castle
    scenario: museum
    position: [37.0317, 27.429]
    matchRadiusM: 150
    note: >-
      The crusader castle houses an underwater archaeology museum, with the wrecks in separate halls. Ask at the harbour-side entrance which
      are open, using the word “batık”, wreck. The steps are many and polished, so avoid flip-flops.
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
        isSmallTalk: true
        target: Amforalarla ne taşınırdı?
        english: What was carried in the amphorae?
        responses:
          - target: Şarap ve zeytinyağı.
            meaning: Wine and olive oil.
          - target: Çoğunlukla şarap, bazen de balık.
            meaning: Mostly wine, sometimes fish.
  mausoleum-at-halicarnassus:
    name: Mausoleum at Halicarnassus
    localName: Halikarnas Mozolesi
    kind: Ancient Site
    scenario: museum
    position: [37.0379, 27.4241]
    note: >-
      Only foundations remain of this ancient Wonder, behind a wall in a residential street. Ask for “Mozole”, uphill from the marina. See
      the model first to make sense of the pit, and do not climb on the column drums.
    phrases:
      where-is-model:
        target: Mozolenin maketi nerede?
        english: Where’s the model of the Mausoleum?
        responses:
          - target: Kapalı bölümde, önce oraya bakın.
            meaning: In the covered section; look there first.
          - target: Şu sergi salonunda.
            meaning: In that exhibition room.
      where-was-burial-chamber:
        target: Mezar odası neredeydi?
        english: Where was the burial chamber?
        responses:
          - target: Ortadaki çukurda.
            meaning: In the central pit.
          - target: Merdivenin altında.
            meaning: At the foot of the steps.
      where-did-mausoleums-stones:
        isSmallTalk: true
        target: Mozolenin taşları nereye gitti?
        english: Where did the Mausoleum’s stones go?
        responses:
          - target: Kalede kullanıldı.
            meaning: They were used in the castle.
          - target: Çoğu kalede, heykeller de Londra’da.
            meaning: Most are in the castle, and the statues in London.
      how-tall-was-monument:
        isSmallTalk: true
        target: Anıtın yüksekliği ne kadardı?
        english: How tall was the monument?
        responses:
          - target: Kırk beş metre kadar.
            meaning: About forty-five metres.
          - target: Epey yüksekmiş, makette görebilirsiniz.
            meaning: Very tall; you can see it on the model.
      these-reliefs-copies:
        isSmallTalk: true
        target: Bu kabartmalar kopya mı?
        english: Are these reliefs copies?
        responses:
          - target: Çoğu kopya.
            meaning: Most are.
          - target: Evet ama şu parça orijinal.
            meaning: Yes, but that piece is original.
  ancient-theatre:
    name: Ancient Theatre
    localName: Bodrum Antik Tiyatrosu
    kind: Ancient Theatre
    scenario: outdoor_sight
    position: [37.04, 27.4216]
    note: >-
      The theatre faces the castle from above the main road. Cross with care.
    phrases:
      where-cross-main-road:
        target: Karşıya nereden geçebilirim?
        english: Where can I cross the road?
        responses:
          - target: İlerideki geçitten.
            meaning: At the crossing further on.
          - target: Buradan geçmeyin.
            meaning: Don’t cross here.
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
          - target: Orta sıralardan da görünür.
            meaning: You can see it from the middle rows too.
      myndos-gate-far:
        target: Myndos Kapısı uzak mı?
        english: Is the Myndos Gate far?
        responses:
          - target: Yürüyerek on beş dakika.
            meaning: Fifteen minutes on foot.
          - target: Yürünür, yokuş aşağı.
            meaning: It’s walkable, downhill.
  zeki-muren-arts-museum:
    name: Zeki Müren Arts Museum
    localName: Zeki Müren Sanat Müzesi
    scenario: museum
    position: [37.0303, 27.4397]
    note: >-
      The beloved singer spent his last years in this house, and fans speak of him as “Sanat Güneşi”, the Sun of Art. Ask for “Zeki Müren’in
      evi” in the street. The rooms are kept as he left them, so touch neither furniture nor costumes.
    phrases:
      where-stage-costumes:
        target: Sahne kostümleri nerede?
        english: Where are the stage costumes?
        responses:
          - target: İçerideki vitrinlerde.
            meaning: In the cases inside.
          - target: Üst kata da bakın.
            meaning: Look upstairs too.
      his-song-playing:
        isSmallTalk: true
        target: Çalan şarkı onun mu?
        english: Is that his song playing?
        responses:
          - target: Evet, kendi sesi.
            meaning: Yes, his own voice.
          - target: Tabii, burada hep onun şarkıları çalar.
            meaning: Of course, we always play his songs here.
      was-car-garden-his:
        isSmallTalk: true
        target: Bahçedeki araba onun muydu?
        english: Was the car in the garden his?
        responses:
          - target: Evet, kendi arabası.
            meaning: Yes, his own.
          - target: Evet, dokunmayın lütfen.
            meaning: Yes; please don’t touch.
      did-he-draw-these:
        isSmallTalk: true
        target: Bu desenleri kendisi mi çizdi?
        english: Did he draw these designs?
        responses:
          - target: Evet, akademi mezunuydu.
            meaning: Yes, he was an art school graduate.
          - target: Evet, kostümlerini de kendi tasarladı.
            meaning: Yes, he designed his costumes too.
  bodrum-maritime-museum:
    name: Bodrum Maritime Museum
    localName: Bodrum Deniz Müzesi
    scenario: museum
    position: [37.0343, 27.4303]
    note: >-
      Model boats tell of the town’s sponge divers, and a large shell collection is upstairs. Ask for “Deniz Müzesi” in the bazaar, making
      clear that you do not mean the castle. It has its own ticket, bought at the door.
    phrases:
      shells-upstairs:
        target: Deniz kabukları üst katta mı?
        english: Are the shells upstairs?
        responses:
          - target: Evet, binlerce.
            meaning: Yes, thousands.
          - target: Evet, merdiven solda.
            meaning: Yes, the stairs are on the left.
      how-gulet-tirhandil-differ:
        isSmallTalk: true
        target: Guletle tırhandilin farkı ne?
        english: How do a gulet and a tırhandil differ?
        responses:
          - target: Tırhandilin iki ucu sivri.
            meaning: A tırhandil is pointed at both ends.
          - target: Makette göstereyim.
            meaning: I’ll show you on a model.
      how-did-sponge-divers:
        isSmallTalk: true
        target: Süngerciler nasıl dalardı?
        english: How did the sponge divers dive?
        responses:
          - target: Bu başlıkla.
            meaning: With this helmet.
          - target: Önceleri nefeslerini tutarak.
            meaning: At first by holding their breath.
      who-fisherman-halicarnassus:
        isSmallTalk: true
        target: Halikarnas Balıkçısı kim?
        english: Who is the Fisherman of Halicarnassus?
        responses:
          - target: Ünlü bir yazar.
            meaning: A famous writer.
          - target: Yazar Cevat Şakir, eşyaları burada.
            meaning: The writer Cevat Şakir; his belongings are here.
  bitez-beach:
    name: Bitez Beach
    localName: Bitez Plajı
    scenario: beach
    position: [37.0265, 27.383]
    matchRadiusM: 500
    note: >-
      This shallow bay suits children and windsurfers. Most loungers belong to the café behind them, so ask the waiter whether ordering
      covers the seat. Swim clear of the windsurfing lane.
    phrases:
      where-windsurfing-lessons-given:
        target: Sörf dersi nerede veriliyor?
        english: Where are windsurfing lessons given?
        responses:
          - target: Koyun ucunda.
            meaning: At the end of the bay.
          - target: Şurada, rüzgâr çıkınca başlıyoruz.
            meaning: Over there; we start when the wind gets up.
      wheres-bitez-ice-cream:
        target: Bitez dondurmacısı nerede?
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
          - target: Yok, taze mandalina suyu var.
            meaning: No, there’s fresh mandarin juice.
      any-boats-aquarium-bay:
        target: Akvaryum Koyu’na tekne var mı?
        english: Any boats to Aquarium Bay?
        responses:
          - target: Var, sabah iskeleden kalkıyor.
            meaning: Yes, it leaves from the jetty in the morning.
          - target: Bugünkü kalktı.
            meaning: Today’s has left.
  gumusluk:
    name: Gümüşlük
    kind: Fishing Village
    scenario: meyhane
    position: [37.054, 27.235]
    matchRadiusM: 400
    note: >-
      Fish restaurants set tables at the water’s edge. Have fish weighed and priced first.
    phrases:
      wed-table-waters-edge:
        target: Deniz kenarında bir masa istiyoruz.
        english: We’d like a table at the water’s edge.
        responses:
          - target: Gün batımı için hepsi dolu.
            meaning: They’re all taken for sunset.
          - target: Buyurun ama ayaklarınız ıslanabilir.
            meaning: Certainly, but your feet may get wet.
      cross-rabbit-island:
        target: Tavşan Adası’na geçiliyor mu?
        english: Can you cross to Rabbit Island?
        responses:
          - target: Ada kazı alanı, kapalı.
            meaning: It’s a dig site, and closed.
          - target: Hayır, sadece kıyıdan bakabilirsiniz.
            meaning: No, you can only look from the shore.
      any-stuffed-courgette-flowers:
        target: Kabak çiçeği dolması var mı?
        english: Any stuffed courgette flowers?
        responses:
          - target: Var, bu sabah yaptık.
            meaning: Yes, we made them this morning.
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
    note: >-
      The airport is about forty minutes from Bodrum, and shuttles are timed to flights, so go straight out with your bags. Tell the driver
      your resort rather than just Bodrum. Most need a further minibus from the “otogar”.
    phrases:
      bodrum-shuttle-wait-flight:
        target: Bodrum servisi uçağı bekler mi?
        english: Does the Bodrum shuttle wait for the flight?
        responses:
          - target: Evet, uçağa göre kalkar.
            meaning: Yes, it’s timed to flights.
          - target: Bekler ama bagajı alıp hemen gelin.
            meaning: It does, but get your bags and come straight out.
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
          - target: Tabii, bavulunuzu en son koyalım.
            meaning: Sure, we’ll load your case last.
      make-kos-ferry:
        target: Kos feribotuna yetişir miyim?
        english: Will I make the Kos ferry?
        responses:
          - target: Feribot kaçta?
            meaning: When’s the ferry?
          - target: Taksiyle belki.
            meaning: By taxi, perhaps.
