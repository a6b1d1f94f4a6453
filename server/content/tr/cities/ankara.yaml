name: Ankara
countryCode: TR
position: [39.9255, 32.86]
radiusKm: 30
venues:
  anitkabir:
    name: Anıtkabir
    englishName: Atatürk’s Mausoleum
    kind: Mausoleum
    scenario: outdoor_sight
    position: [39.9251, 32.8369]
    matchRadiusM: 450
    note: >-
      Atatürk’s mausoleum is a place of deep respect. Expect a bag check at the gate, then walk up the Road of Lions. Remove your hat in the
      hall and keep silent, and do not sit on the steps or get in the way of the guards.
    phrases:
      whens-changing-guard:
        answerInput: time
        target: Nöbet değişimi kaçta?
        english: When’s the changing of the guard?
        responses:
          - target: Saat başında.
            meaning: On the hour.
          - target: Az önce oldu.
            meaning: It has just happened.
      which-way-road-lions:
        target: Aslanlı Yol ne tarafta?
        english: Which way is the Road of Lions?
        responses:
          - target: Merdivenleri çıkınca.
            meaning: At the top of the steps.
          - target: Meydanın karşısında.
            meaning: Across the square.
      may-leave-flowers-tomb:
        target: Mozoleye çiçek bırakabilir miyim?
        english: May I leave flowers at the mausoleum?
        responses:
          - target: Görevliye verin.
            meaning: Give them to the attendant.
          - target: Tören bitince bırakabilirsiniz.
            meaning: You can once the ceremony ends.
      wheres-war-independence-museum:
        target: Kurtuluş Savaşı müzesi nerede?
        english: Where’s the War of Independence museum?
        responses:
          - target: Mozolenin altında.
            meaning: Under the mausoleum.
          - target: Giriş sağ köşede.
            meaning: The entrance is in the right corner.
  museum-of-anatolian-civilisations:
    name: Museum of Anatolian Civilisations
    localName: Anadolu Medeniyetleri Müzesi
    scenario: museum
    position: [39.9384, 32.8619]
    note: >-
      An Ottoman market hall holds Anatolia’s earliest art. Follow the outer gallery in date order, and save the Hittite reliefs in the
      central hall for last. Attendants know the finds by site, so ask for “Çatalhöyük” or “Gordion”.
    phrases:
      which-hall-has-hittite:
        target: Hitit kabartmaları hangi salonda?
        english: Which hall has the Hittite reliefs?
        responses:
          - target: Orta salonda.
            meaning: The central hall.
          - target: Kubbelerin altında.
            meaning: Under the domes.
      walk-to-castle:
        target: Buradan kaleye nasıl çıkarım?
        english: How do I get up to the castle from here?
        responses:
          - target: Çıkınca yokuşu takip edin.
            meaning: Follow the slope as you leave.
          - target: Yürüyerek beş dakika ama yol dik.
            meaning: It’s five minutes on foot, but steep.
      wheres-mother-goddess-figure:
        target: Ana tanrıça heykeli nerede?
        english: Where’s the mother goddess figure?
        responses:
          - target: Çatalhöyük bölümünde.
            meaning: In the Çatalhöyük section.
          - target: Girişte, sağda.
            meaning: By the entrance, on the right.
      midass-table-here:
        target: Midas’ın masası burada mı?
        english: Is Midas’s table here?
        responses:
          - target: Frig bölümünde.
            meaning: In the Phrygian section.
          - target: Evet, ahşap olan.
            meaning: Yes, the wooden one.
      what-were-sun-discs:
        isSmallTalk: true
        target: Güneş kursları ne için kullanılırdı?
        english: What were the sun discs for?
        responses:
          - target: Törenler için.
            meaning: For ceremonies.
          - target: Kesin bilinmiyor.
            meaning: No one’s certain.
  ankara-castle:
    name: Ankara Castle
    localName: Ankara Kalesi
    kind: Castle
    scenario: outdoor_sight
    position: [39.939, 32.865]
    matchRadiusM: 250
    note: >-
      People still live inside the citadel, so ask before photographing doorways or children. Tell a taxi driver “Kale” and walk in by the
      clock tower gate. The ramparts have few railings; keep back from the edge.
    phrases:
      which-lane-leads-up:
        target: Burca çıkan yol hangisi?
        english: Which lane leads up to the bastion?
        responses:
          - target: Sağdaki yokuş.
            meaning: The slope on the right.
          - target: Düz gidin, sonra merdivenden çıkın.
            meaning: Go straight on, then up the steps.
      see-anitkabir-from-here:
        target: Anıtkabir buradan görünür mü?
        english: Can you see Anıtkabir from here?
        responses:
          - target: Şu yeşil tepede.
            meaning: On that green hill.
          - target: Yukarıdan görünür.
            meaning: From the top.
      coppersmiths-below-castle:
        target: Bakırcılar kalenin aşağısında mı?
        english: Are the coppersmiths below the castle?
        responses:
          - target: Evet, kapıdan inin.
            meaning: Yes, down from the gate.
          - target: Evet ama bugün çoğu kapalı.
            meaning: Yes, but most are shut today.
      statues-wall-roman:
        isSmallTalk: true
        target: Duvardaki heykeller Roma döneminden mi?
        english: Are the statues in the wall Roman?
        responses:
          - target: Evet, eski yapılardan alınmış.
            meaning: Yes, taken from older buildings.
          - target: Evet, sütunlar da öyle.
            meaning: Yes, and so are the columns.
  kocatepe-mosque:
    name: Kocatepe Mosque
    localName: Kocatepe Camii
    kind: Mosque
    scenario: place_of_worship
    position: [39.9166, 32.8606]
    matchRadiusM: 120
    note: >-
      This huge modern mosque follows classical Ottoman lines, and is among the capital’s main places for funerals. If mourners are gathered
      in the courtyard, put your camera away and go round them. Carry your shoes to the racks inside.
    phrases:
      go-up-galleries:
        target: Üst balkonlara çıkılır mı?
        english: Can you go up to the galleries?
        responses:
          - target: Merdiven arkada.
            meaning: The stairs are at the back.
          - target: Orası kadınlar için.
            meaning: Those are for women.
      may-photograph-globe-chandelier:
        target: Büyük avizenin fotoğrafını çekebilir miyim?
        english: May I photograph the great chandelier?
        responses:
          - target: Flaşsız çekin.
            meaning: Without flash.
          - target: Namaz bitsin, sonra.
            meaning: After the prayer.
      funeral-courtyard:
        target: Avluda cenaze mi var?
        english: Is there a funeral in the courtyard?
        responses:
          - target: Evet, biraz bekleyin.
            meaning: Yes, wait a little.
          - target: Evet, siz yan kapıyı kullanın.
            meaning: Yes, so use the side door.
      how-many-mosque-hold:
        isSmallTalk: true
        target: Bu cami kaç kişi alıyor?
        english: How many does this mosque hold?
        responses:
          - target: Yirmi binden fazla.
            meaning: Over twenty thousand.
          - target: Binlerce kişi, bayramda doluyor.
            meaning: Thousands; it fills on feast days.
  haci-bayram-mosque:
    name: Hacı Bayram Mosque
    localName: Hacı Bayram Camii
    kind: Mosque
    scenario: place_of_worship
    position: [39.9444, 32.8579]
    matchRadiusM: 100
    note: >-
      A revered saint’s mosque adjoins the Temple of Augustus, which you view from outside. Most visitors are pilgrims, so cover up and do
      not step in front of anyone praying at the tomb. Call the saint “Hacı Bayram Veli”.
    phrases:
      enter-tomb-now:
        target: Türbeyi şu an ziyaret edebilir miyim?
        english: May I visit the tomb now?
        responses:
          - target: Tabii, ayakkabılarınızı çıkarın.
            meaning: Of course; take off your shoes.
          - target: Namaz bitince gelin.
            meaning: Come when the prayer is over.
      which-temple-augustus:
        target: Augustus Tapınağı hangisi?
        english: Which is the Temple of Augustus?
        responses:
          - target: Camiye bitişik duvarlar.
            meaning: The walls adjoining the mosque.
          - target: Öbür yanda.
            meaning: On the other side.
      latin-inscription-visible:
        target: Latince yazıt görünüyor mu?
        english: Is the Latin inscription visible?
        responses:
          - target: Uzaktan biraz görünüyor.
            meaning: You can see a little from a distance.
          - target: İçeri girilmiyor.
            meaning: You can’t go inside.
      tomb-by-minaret:
        target: Türbe minarenin yanında mı?
        english: Is the tomb by the minaret?
        responses:
          - target: Evet, küçük kubbe.
            meaning: Yes, the small dome.
          - target: Ön taraftan dolaşın.
            meaning: Go round by the front.
      who-was-haci-bayram:
        isSmallTalk: true
        target: Hacı Bayram kimdi?
        english: Who was Hacı Bayram?
        responses:
          - target: Bir din âlimi.
            meaning: A religious scholar.
          - target: Şair ve derviş.
            meaning: A poet and dervish.
  atakule:
    name: Atakule
    kind: Tower
    scenario: attraction
    position: [39.8861, 32.856]
    matchRadiusM: 100
    note: >-
      The tower rises over a shopping centre in Çankaya, with a bag check at the door. Ask at the “danışma”, the information desk, whether
      the “seyir terası” or viewing deck is open before you look for its lift.
    phrases:
      which-floor-tower-lift:
        target: Kule asansörüne hangi kattan biniliyor?
        english: Which floor does the tower lift leave from?
        responses:
          - target: Danışmaya sorun.
            meaning: Ask at information.
          - target: Giriş katından.
            meaning: The entrance floor.
      see-ankaras-lights:
        target: Akşam manzarası için kuleye çıkabilir miyiz?
        english: Can we go up the tower for the evening view?
        responses:
          - target: Tabii, akşam da açık.
            meaning: Yes, it’s open in the evening too.
          - target: Bugün erken kapanıyor.
            meaning: It closes early today.
      exit-botanical-park:
        target: Botanik Parkı’na çıkış var mı?
        english: Is there an exit to the Botanical Park?
        responses:
          - target: En alt kattan.
            meaning: From the lowest floor.
          - target: Dışarıdan dolaşın.
            meaning: Go round outside.
      top-restaurant-revolve:
        isSmallTalk: true
        target: Tepedeki restoran dönüyor mu?
        english: Does the top restaurant revolve?
        responses:
          - target: Dönüyor ama çok yavaş.
            meaning: It does, but very slowly.
          - target: Bugün dönmüyor.
            meaning: Not today.
  ethnography-museum:
    name: Ethnography Museum
    localName: Etnografya Müzesi
    scenario: museum
    position: [39.9329, 32.8548]
    note: >-
      Atatürk lay here until Anıtkabir was ready, and a marble slab in the domed hall marks the spot. Lower your voice as you pass it. For
      the Seljuk carving, ask for “ahşap eserler”, the woodwork.
    phrases:
      where-was-ataturks-first:
        target: Atatürk’ün ilk kabri nerede?
        english: Where’s Atatürk’s first tomb?
        responses:
          - target: Girişte, ortada.
            meaning: At the entrance, in the middle.
          - target: Şu beyaz mermer.
            meaning: That white marble.
      looking-seljuk-throne:
        target: Selçuklu tahtını arıyorum.
        english: I’m looking for the Seljuk throne.
        responses:
          - target: Ahşap eserler salonunda.
            meaning: In the woodwork gallery.
          - target: Son salonda.
            meaning: In the last room.
      which-room-has-regional:
        target: Yöresel kıyafetler hangi salonda?
        english: Which room has the regional costumes?
        responses:
          - target: Sağdaki ilk salon.
            meaning: First on the right.
          - target: Buradan başlıyor.
            meaning: They start here.
      scene-henna-night:
        isSmallTalk: true
        target: Bu sahne kına gecesi mi?
        english: Is this scene a henna night?
        responses:
          - target: Evet, düğünden önce.
            meaning: Yes, before the wedding.
          - target: Evet, ortadaki gelin.
            meaning: Yes, the one in the middle is the bride.
  state-art-and-sculpture-museum:
    name: State Art and Sculpture Museum
    localName: Ankara Resim ve Heykel Müzesi
    scenario: museum
    position: [39.9337, 32.8555]
    note: >-
      Locals call this ornate early Republican building “Resim Heykel”. Ask for a painting by its artist, as the English titles mean little
      to attendants. Check before opening the concert hall door, in case of a rehearsal.
    phrases:
      wheres-arms-dealer:
        target: Silah Taciri tablosu nerede?
        english: Where’s The Arms Dealer?
        responses:
          - target: Üst salonda.
            meaning: In the upper gallery.
          - target: Osman Hamdi’nin mi? Yukarıda.
            meaning: Osman Hamdi’s? Upstairs.
      may-see-historic-concert:
        target: Tarihi konser salonuna bakabilir miyim?
        english: May I see the historic concert hall?
        responses:
          - target: Kapıdan bakın.
            meaning: Look from the door.
          - target: Prova var.
            meaning: There’s a rehearsal.
      any-paintings-by-ibrahim:
        target: İbrahim Çallı’nın resimleri var mı?
        english: Any paintings by İbrahim Çallı?
        responses:
          - target: Birkaç tane var.
            meaning: There are several.
          - target: Yan odada.
            meaning: In the next room.
      what-was-building-originally:
        isSmallTalk: true
        target: Bu bina eskiden neydi?
        english: What was this building originally?
        responses:
          - target: Türk Ocağı merkezi.
            meaning: The Turkish Hearths headquarters.
          - target: Bir kültür merkezi.
            meaning: A cultural centre.
  republic-museum:
    name: Republic Museum
    localName: Cumhuriyet Müzesi
    scenario: museum
    position: [39.9408, 32.8523]
    note: >-
      Turkey’s second parliament sat here until 1960. Ask for “İkinci Meclis”, or you may be sent to the first one just up the road. View
      the chamber from behind the barrier, and let school groups go through ahead of you.
    phrases:
      wheres-debating-chamber:
        target: Meclis salonu nerede?
        english: Where’s the debating chamber?
        responses:
          - target: Binanın ortasında.
            meaning: In the centre of the building.
          - target: Karşıdaki kapı.
            meaning: The door opposite.
      which-building-first-parliament:
        target: Birinci Meclis hangi bina?
        english: Which building is the first parliament?
        responses:
          - target: Biraz yukarıda.
            meaning: A little uphill.
          - target: Meydanın köşesinde.
            meaning: On the corner of the square.
      sit-members-benches:
        target: Milletvekili sıralarına oturabilir miyim?
        english: May I sit on the members’ benches?
        responses:
          - target: Hayır, oturmak yasak.
            meaning: No, sitting isn’t allowed.
          - target: Hayır, şeridi geçmeyin lütfen.
            meaning: No, please don’t cross the rope.
      was-ataturks-great-speech:
        isSmallTalk: true
        target: Nutuk bu salonda mı okundu?
        english: Was Atatürk’s Great Speech read in this chamber?
        responses:
          - target: Evet, altı günde.
            meaning: Yes, over six days.
          - target: Evet, şu kürsüden.
            meaning: Yes, from that rostrum.
  roman-baths:
    name: Roman Baths
    localName: Roma Hamamı
    kind: Ancient Site
    scenario: outdoor_sight
    position: [39.9465, 32.853]
    matchRadiusM: 150
    note: >-
      These are open-air ruins, so say “Roma Hamamı müzesi” or a driver may think you want a wash. Enter from Çankırı Caddesi and keep to
      the paths. The brick stacks that held up the heated floor are not for standing on.
    phrases:
      walk-among-ruins:
        target: Kalıntıların arasında yürüyebilir miyim?
        english: May I walk among the ruins?
        responses:
          - target: Yürüyüş yolundan ayrılmayın.
            meaning: Stay on the walkway.
          - target: Evet ama tuğlalara basmayın.
            meaning: Yes, but don’t step on the bricks.
      where-was-cold-pool:
        target: Soğuk havuz neredeydi?
        english: Where was the cold pool?
        responses:
          - target: Ön bölümde.
            meaning: In the front part.
          - target: Planda işaretli.
            meaning: It’s marked on the plan.
      which-way-colonnaded-road:
        target: Sütunlu yol ne tarafta?
        english: Which way is the colonnaded road?
        responses:
          - target: Alanın kenarında.
            meaning: At the edge of the site.
          - target: Girişten sağa.
            meaning: Right from the entrance.
      what-did-these-bricks:
        isSmallTalk: true
        target: Bu tuğlalar ne işe yarardı?
        english: What did these bricks do?
        responses:
          - target: Zemini ısıtmaya yarardı.
            meaning: They served to heat the floor.
          - target: Arasından sıcak hava geçerdi.
            meaning: Hot air passed between them.
      which-emperor-built:
        isSmallTalk: true
        target: Hangi imparator yaptırdı?
        english: Which emperor built it?
        responses:
          - target: Caracalla.
            meaning: It was Caracalla.
          - target: Panoda adı var.
            meaning: His name’s on the board.
  ulucanlar-prison-museum:
    name: Ulucanlar Prison Museum
    localName: Ulucanlar Cezaevi Müzesi
    scenario: museum
    position: [39.9383, 32.8731]
    matchRadiusM: 100
    note: >-
      Poets and politicians were held in this prison, and some visitors come to remember people they knew. Avoid playful photos, above all
      at the gallows. With children, ask at the door about the dark isolation cells.
    phrases:
      cells-frightening-children:
        target: Hücreler çocuklar için korkutucu mu?
        english: Are the cells frightening for children?
        responses:
          - target: Biraz, ses efektleri var.
            meaning: A little; there are sound effects.
          - target: Çocukla o koridora girmeyin.
            meaning: Don’t take a child down that corridor.
      wheres-ward-nicknamed-hilton:
        target: Hilton koğuşu nerede?
        english: Where’s the ward nicknamed the Hilton?
        responses:
          - target: Girişe yakın.
            meaning: Near the entrance.
          - target: Küçük merdivenden çıkın.
            meaning: Up the little stairs.
      was-nazim-hikmet-held:
        isSmallTalk: true
        target: Nazım Hikmet burada yattı mı?
        english: Was Nazım Hikmet held here?
        responses:
          - target: Evet, bir süre.
            meaning: Yes, for a time.
          - target: Evet, içeride fotoğrafı var.
            meaning: Yes, there’s a photo of him inside.
      when-did-prison-close:
        isSmallTalk: true
        target: Cezaevi ne zaman kapandı?
        english: When did the prison close?
        responses:
          - target: İki bin altıda.
            meaning: In 2006.
          - target: Yirmi yıl kadar önce.
            meaning: About twenty years ago.
  kugulu-park:
    name: Kuğulu Park
    englishName: Swan Park
    kind: Park
    scenario: outdoor_sight
    position: [39.9019, 32.8602]
    matchRadiusM: 100
    note: >-
      Swans give this small park its name, and “Kuğulu” alone is enough for a taxi driver. Buy a dark Ankara simit from a cart, but do not
      share it with the birds. Ask “Boş mu?” before joining someone on a bench.
    phrases:
      which-street-tunali:
        target: Tunalı hangi cadde?
        english: Which street is Tunalı?
        responses:
          - target: Hemen yukarıdaki.
            meaning: The one just above.
          - target: Mağazaların olduğu cadde.
            meaning: The one with the shops.
      swans-given-bread:
        target: Kuğulara ekmek verilir mi?
        english: Can the swans be given bread?
        responses:
          - target: Vermeyin, zararlı.
            meaning: Don’t; it harms them.
          - target: Hayır, onların özel yemi var.
            meaning: No, they have their own feed.
      where-black-swans:
        target: Siyah kuğular nerede?
        english: Where are the black swans?
        responses:
          - target: Havuzun öbür ucunda.
            meaning: At the far end of the pond.
          - target: Yuvada olabilirler.
            meaning: They may be in their shelter.
      one-ankara-simit:
        target: Bir Ankara simidi lütfen.
        english: One Ankara simit, please.
        responses:
          - target: Buyurun, çıtır çıtır.
            meaning: Here, nice and crisp.
          - target: Bozuk var mı?
            meaning: Have you got change?
  bogazici-lokantasi:
    name: Boğaziçi Lokantası
    scenario: restaurant
    position: [39.9385, 32.856]
    matchRadiusM: 100
    note: >-
      This Ulus lokanta has long fed civil servants. Choose from the counter at lunchtime.
    phrases:
      ankara-lamb-rice:
        target: Bir Ankara tava alayım.
        english: I’ll have the Ankara lamb and rice.
        responses:
          - target: İncikli mi?
            meaning: With the shank?
          - target: Son porsiyon.
            meaning: It’s the last portion.
      stuffed-aubergine-counter:
        target: Şu tezgâhtaki yemek karnıyarık mı?
        english: Is that stuffed aubergine on the counter?
        responses:
          - target: Evet, kıymalı.
            meaning: Yes, with mince.
          - target: O musakka.
            meaning: That’s moussaka.
      compote-go-with-lamb:
        target: Ankara tavanın yanına hoşaf gider mi?
        english: Does compote go with the lamb and rice?
        responses:
          - target: Çok yakışır.
            meaning: Very well.
          - target: Cacık da olur.
            meaning: So does cucumber yoghurt.
      syrup-bread-with-cream:
        target: Ekmek kadayıfı kaymaklı olsun.
        english: I’ll have the syrup bread with cream.
        responses:
          - target: Yanına çay ister misiniz?
            meaning: Would you like tea with it?
          - target: Kalmadı, sütlaç var.
            meaning: None left; there’s rice pudding.
  ankara-high-speed-station:
    name: Ankara High-Speed Station
    localName: Ankara YHT Garı
    scenario: train_station
    position: [39.935, 32.843]
    matchRadiusM: 220
    note: >-
      The high-speed terminal stands behind the 1930s station. Check which building your train uses.
    phrases:
      eastern-express-from-old:
        target: Doğu Ekspresi eski gardan mı kalkıyor?
        english: Does the Eastern Express leave from the old station?
        responses:
          - target: Evet, geçitten gidin.
            meaning: Yes, take the passage.
          - target: Evet, birinci perondan.
            meaning: Yes, from platform one.
      any-couchettes-left-kars:
        target: Kars’a kuşetlide yer kaldı mı?
        english: Any couchettes left to Kars?
        responses:
          - target: Bu hafta yok.
            meaning: None this week.
          - target: Bir kişi iptal etti, tek yer var.
            meaning: Someone cancelled; there’s one berth.
      which-istanbul-stop-should:
        target: İstanbul’da hangi durakta ineyim?
        english: Which Istanbul stop should I use?
        responses:
          - target: Kadıköy için Söğütlüçeşme.
            meaning: Söğütlüçeşme for Kadıköy.
          - target: Oteliniz nerede?
            meaning: Where’s your hotel?
      eskisehir-possible-as-day:
        target: Eskişehir’e günübirlik gidilir mi?
        english: Is Eskişehir possible as a day trip?
        responses:
          - target: Rahat rahat, bir buçuk saat.
            meaning: Easily; ninety minutes.
          - target: Gidilir ama dönüş biletini şimdiden alın.
            meaning: Yes, but buy the return ticket now.
  kizilay:
    name: Kızılay
    scenario: metro_bus
    position: [39.9208, 32.8541]
    matchRadiusM: 160
    note: >-
      The metro and the Ankaray line cross here, so name your stop and let staff point to the right one. Exits are many; ask by street or
      landmark, such as “Güvenpark” for the minibuses. The same card works on both lines.
    phrases:
      wheres-way-ankaray-line:
        target: Ankaray’a nereden geçilir?
        english: Where’s the way to the Ankaray line?
        responses:
          - target: Yeşil tabelayı izleyin.
            meaning: Follow the green sign.
          - target: Şu merdivenden.
            meaning: By those stairs.
      which-stop-anitkabir:
        target: Anıtkabir için hangi durak?
        english: Which stop for Anıtkabir?
        responses:
          - target: Anadolu durağı.
            meaning: Anadolu.
          - target: Anadolu’da inin, on dakika yürüyün.
            meaning: Get off at Anadolu and walk ten minutes.
      wheres-guvenpark-exit:
        target: Güvenpark çıkışı nerede?
        english: Where’s the Güvenpark exit?
        responses:
          - target: Karşı köşede.
            meaning: In the far corner.
          - target: Dolmuş için mi? Şurada.
            meaning: For the minibuses? There.
      how-many-stops-ulus:
        answerInput: number
        target: Ulus’a kaç durak var?
        english: How many stops to Ulus?
        responses:
          - target: İki durak.
            meaning: Two stops.
          - target: Sıhhiye’den sonra.
            meaning: It’s after Sıhhiye.
  esenboga-airport:
    name: Esenboğa Airport
    localName: Esenboğa Havalimanı
    scenario: airport
    position: [40.115, 32.993]
    matchRadiusM: 1400
    note: >-
      The airport lies well north of Ankara, and shuttle buses wait outside arrivals. Tell the driver “Kızılay” for the centre or “AŞTİ” for
      the coach station before your case is loaded. Ask how to pay, as operators differ.
    phrases:
      where-kizilay-bus-stop:
        target: Kızılay otobüsü nerede duruyor?
        english: Where does the Kızılay bus stop?
        responses:
          - target: Çıkışın önünde.
            meaning: Outside the exit.
          - target: Şurada, dolunca kalkıyor.
            meaning: Over there; it leaves when full.
      shuttle-pass-railway-station:
        target: Servis gardan geçiyor mu?
        english: Does the shuttle pass the railway station?
        responses:
          - target: Yakınından geçer.
            meaning: It passes nearby.
          - target: Şoföre sorun.
            meaning: Ask the driver.
      where-go-cappadocia-coach:
        target: Kapadokya otobüsü için nereye gideyim?
        english: Where do I go for a Cappadocia coach?
        responses:
          - target: Şehirdeki otogara.
            meaning: The city coach station.
          - target: Servise binin, son durakta inin.
            meaning: Take the shuttle to the last stop.
      how-long-taxi-cankaya:
        answerInput: number
        target: Çankaya taksiyle ne kadar sürer?
        english: How long is a taxi to Çankaya?
        responses:
          - target: Kırk beş dakika.
            meaning: Forty-five minutes.
          - target: Akşam trafiğinde bir saati bulur.
            meaning: Up to an hour in evening traffic.
