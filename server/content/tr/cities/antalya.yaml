name: Antalya
countryCode: TR
position: [36.8869, 30.704]
radiusKm: 55
venues:
  hadrians-gate:
    name: Hadrian’s Gate
    localName: Hadrian Kapısı
    kind: Monument
    scenario: outdoor_sight
    position: [36.8853, 30.7087]
    note: >-
      This Roman triple arch leads into the old town, and locals know it as “Üçkapılar”. Have a taxi drop you on the avenue, since the gate
      is for walkers only. Steps lead down to the Roman paving, so wheeled cases need lifting.
    phrases:
      way-into-old-town:
        target: Kaleiçi’ne buradan mı girilir?
        english: Is this the way into the old town?
        responses:
          - target: Evet, kemerden geçin.
            meaning: Yes, through the arch.
          - target: Evet ama sadece yürüyerek.
            meaning: Yes, but only on foot.
      three-gates:
        target: Üçkapılar burası mı?
        english: Is this the Three Gates?
        responses:
          - target: Evet, aynı yer.
            meaning: Yes, it’s the same place.
          - target: Tam önündesiniz.
            meaning: You’re right in front.
      those-ruts-from-wheels:
        isSmallTalk: true
        target: Yerdekiler tekerlek izi mi?
        english: Are those ruts from wheels?
        responses:
          - target: Evet, Roma döneminden kalma.
            meaning: Yes, they date from Roman times.
          - target: Öyle diyorlar.
            meaning: So people say.
      when-did-hadrian-come:
        isSmallTalk: true
        target: Hadrian buraya ne zaman geldi?
        english: When did Hadrian come here?
        responses:
          - target: Yüz otuz yılında.
            meaning: In the year 130.
          - target: Panoda yazıyor.
            meaning: It’s on the board.
  yivli-minaret-mosque:
    name: Yivli Minaret Mosque
    localName: Yivli Minare Camii
    kind: Mosque
    scenario: place_of_worship
    position: [36.8866, 30.7045]
    note: >-
      The fluted Seljuk minaret is the city’s emblem; ask for “Yivli Minare”, just below the clock tower. Admire it from the courtyard, as
      it is not for climbing. The mosque is in use, so go in between prayers, with beachwear covered.
    phrases:
      way-down-to-mosque:
        target: Meydandan camiye nereden inilir?
        english: Where’s the way down to the mosque from the square?
        responses:
          - target: Saat kulesinin yanındaki yoldan.
            meaning: By the lane next to the clock tower.
          - target: Şu merdivenden inin, hemen aşağıda.
            meaning: Go down those steps; it’s just below.
      which-building-dervish-lodge:
        target: Mevlevihane hangi bina?
        english: Which building is the dervish lodge?
        responses:
          - target: Yukarıdaki kubbeli bina.
            meaning: The domed one above.
          - target: Avlunun öbür ucunda.
            meaning: Across the courtyard.
      how-many-flutes-has:
        isSmallTalk: true
        target: Minarede kaç yiv var?
        english: How many flutes has the minaret?
        responses:
          - target: Sekiz tane.
            meaning: Eight.
          - target: Bildiğim kadarıyla sekiz.
            meaning: Eight, as far as I know.
      what-channels-under-glass:
        isSmallTalk: true
        target: Camın altındaki kanallar ne?
        english: What are the channels under the glass?
        responses:
          - target: Eski su yolları.
            meaning: Old water conduits.
          - target: Su kanalları, kazıda bulundu.
            meaning: Water channels, found in a dig.
      minaret-seljuk:
        isSmallTalk: true
        target: Bu minare Selçuklu eseri mi?
        english: Is this minaret Seljuk?
        responses:
          - target: Evet, sekiz asırlık.
            meaning: Yes, eight centuries old.
          - target: Evet, cami daha yeni.
            meaning: Yes; the mosque is later.
  old-harbour:
    name: Old Harbour
    localName: Kaleiçi Yat Limanı
    kind: Harbour
    scenario: boat_cable_car
    position: [36.8843, 30.7017]
    matchRadiusM: 150
    note: >-
      Excursion boats fill the Roman harbour. Agree the route, length and price before boarding.
    phrases:
      boat-go-as-far:
        target: Tekne şelaleye kadar gidiyor mu?
        english: Does the boat go as far as the waterfall?
        responses:
          - target: Uzun turda gidiyor.
            meaning: It does on the long trip.
          - target: Bugün gitmiyor, deniz dalgalı.
            meaning: Not today; the sea’s rough.
      boat-leave-before-its:
        target: Tekne dolmadan kalkar mı?
        english: Will the boat leave before it’s full?
        responses:
          - target: Dolmasa da tam ikide kalkar.
            meaning: It leaves at two sharp, full or not.
          - target: Hayır, dört kişi daha bekliyoruz.
            meaning: No, we’re waiting for four more.
      swim-stop-by-cliffs:
        target: Falezlerde yüzme molası var mı?
        english: Is there a swim stop by the cliffs?
        responses:
          - target: Var, yarım saat duruyoruz.
            meaning: Yes, we stop for half an hour.
          - target: Bu turda yok.
            meaning: Not on this trip.
      lift-from-harbour-square:
        target: Limandan meydana asansör var mı?
        english: Is there a lift from harbour to square?
        responses:
          - target: Var, şu tarafta.
            meaning: Yes, over that way.
          - target: Bozuk, yokuştan çıkın.
            meaning: It’s broken; walk up.
  konyaalti-beach:
    name: Konyaaltı Beach
    localName: Konyaaltı Plajı
    scenario: beach
    position: [36.876, 30.66]
    matchRadiusM: 600
    note: >-
      This long pebble beach shelves steeply, so wear water shoes and keep children within reach. You may lay a towel on the open stretches,
      while loungers belong to the cafés behind. Ask “Ücretli mi?” before you take one.
    phrases:
      which-council-beach:
        target: Belediye plajı hangisi?
        english: Which is the council beach?
        responses:
          - target: Varyant tarafında.
            meaning: At the Varyant end.
          - target: Biraz daha yürüyün.
            meaning: Walk a bit further.
      pebbles-all-along:
        target: Sahilin tamamı çakıl mı?
        english: Is it pebbles all along?
        responses:
          - target: Evet, terlik giyin.
            meaning: Yes, wear sandals.
          - target: Evet, kum isterseniz Lara’ya gidin.
            meaning: Yes; if you want sand, go to Lara.
      tram-top-hill:
        target: Tramvay durağı yokuşun başında mı?
        english: Is the tram stop at the top of the hill?
        responses:
          - target: Evet, müze durağı.
            meaning: Yes, the museum stop.
          - target: Evet ama otobüs durağı daha yakın.
            meaning: Yes, but the bus stop is nearer.
      why-water-cold-here:
        isSmallTalk: true
        target: Su burada neden soğuk?
        english: Why is the water cold here?
        responses:
          - target: Kaynak suyu karışıyor.
            meaning: Spring water flows in.
          - target: Dağdan su geliyor, ilerisi daha sıcak.
            meaning: Water comes off the mountains; it’s warmer further on.
  lara-beach:
    name: Lara Beach
    localName: Lara Plajı
    scenario: beach
    position: [36.849, 30.835]
    matchRadiusM: 600
    note: >-
      Dark sand runs east towards the resort hotels and gets very hot underfoot, so keep your sandals on. Ask the driver for “Lara halk
      plajı”, because Lara is also a large district. Loungers in front of hotels are for their guests.
    phrases:
      which-way-sand-sculptures:
        target: Kum heykeller ne tarafta?
        english: Which way are the sand sculptures?
        responses:
          - target: Otellere doğru.
            meaning: Towards the hotels.
          - target: Yolun hemen yanında.
            meaning: Right by the road.
      barbecues-allowed-pines:
        target: Çamlıkta mangal serbest mi?
        english: Are barbecues allowed in the pines?
        responses:
          - target: Sadece piknik yerinde.
            meaning: Only in the picnic area.
          - target: Yazın yasak.
            meaning: Not in summer.
      stretch-belong-hotel:
        target: Bu bölüm otele mi ait?
        english: Does this stretch belong to a hotel?
        responses:
          - target: Şezlonglar otelin.
            meaning: The loungers do.
          - target: Hayır, halka açık.
            meaning: No, it’s public.
      wheres-bus-from-lara:
        target: Merkeze giden otobüs nereden geçiyor?
        english: Where does the bus into town pass?
        responses:
          - target: Ana caddeden.
            meaning: On the main road.
          - target: Otoparkın çıkışından.
            meaning: At the car park exit.
  mermerli-beach:
    name: Mermerli Beach
    localName: Mermerli Plajı
    scenario: beach
    position: [36.8829, 30.7027]
    note: >-
      This tiny cove lies under the old town walls. Pay at the restaurant above.
    phrases:
      beach-reached-through-restaurant:
        target: Plaja restorandan mı iniliyor?
        english: Is the beach reached through the restaurant?
        responses:
          - target: Evet, şu merdivenden.
            meaning: Yes, by those steps.
          - target: Önce burada ödeyin.
            meaning: Pay here first.
      any-room-wooden-deck:
        target: Ahşap iskelede yer kaldı mı?
        english: Any room on the wooden deck?
        responses:
          - target: İki şezlong var.
            meaning: Two loungers.
          - target: Sabahtan doldu.
            meaning: It filled this morning.
      food-brought-down:
        target: Aşağıya yemek servisi var mı?
        english: Is food brought down?
        responses:
          - target: Var, garsona söyleyin.
            meaning: Yes, tell the waiter.
          - target: Sadece içecek.
            meaning: Only drinks.
      see-old-town-come:
        target: Kaleiçi’ni gezip dönebilir miyim?
        english: Can I see the old town and come back?
        responses:
          - target: Tabii, fişinizi saklayın.
            meaning: Yes, keep your receipt.
          - target: Yerinizi tutamayız.
            meaning: We can’t hold your spot.
  upper-duden-waterfall:
    name: Upper Düden Waterfall
    localName: Düden Şelalesi
    kind: Waterfall
    scenario: outdoor_sight
    position: [36.9645, 30.7268]
    matchRadiusM: 200
    note: >-
      There are two Düden falls, so tell your driver “Yukarı Düden” for this shaded park. A narrow stair leads to the cave behind the water;
      let people come up before you go down. It drips inside, so cover your camera.
    phrases:
      get-behind-falls:
        target: Şelalenin arkasına geçilir mi?
        english: Can you get behind the falls?
        responses:
          - target: Mağaradan geçin.
            meaning: Go through the cave.
          - target: Evet ama ıslanırsınız.
            meaning: Yes, but you’ll get wet.
      one-falls-into-sea:
        target: Denize dökülen şelale bu mu?
        english: Is this the one that falls into the sea?
        responses:
          - target: Hayır, o Lara’da.
            meaning: No, that’s in Lara.
          - target: Hayır, burası Yukarı Düden.
            meaning: No, this is the Upper Düden.
      pushchair-go-into-cave:
        target: Mağaraya pusetle inilir mi?
        english: Can a pushchair go into the cave?
        responses:
          - target: Hayır, merdiven dar.
            meaning: No, the stairs are narrow.
          - target: Zor, puseti yukarıda bırakın.
            meaning: Hardly; leave it at the top.
      gozleme-by-stream:
        target: Dere kenarında gözleme var mı?
        english: Is there gözleme by the stream?
        responses:
          - target: Var, köprüyü geçince.
            meaning: Yes, over the bridge.
          - target: Çıkışta yapıyorlar.
            meaning: They make it at the exit.
  perge:
    name: Perge
    kind: Ancient City
    scenario: outdoor_sight
    position: [36.961, 30.854]
    matchRadiusM: 600
    note: >-
      Colonnaded streets cross this large Roman city with almost no shade, so bring a hat and water. The theatre stands apart on the
      approach road: ask about it at the ticket window and keep your ticket. Stay out of fenced digs.
    phrases:
      ticket-covers-theatre:
        target: Bu biletle tiyatroya da girebilir miyim?
        english: Does this ticket get me into the theatre too?
        responses:
          - target: Evet, biletinizi orada gösterin.
            meaning: Yes, show your ticket there.
          - target: Tiyatro bugün ziyarete kapalı.
            meaning: The theatre is closed to visitors today.
      where-enter-stadium:
        target: Stadyuma nereden girilir?
        english: Where do you enter the stadium?
        responses:
          - target: Kemerlerin altından.
            meaning: Under the arches.
          - target: Otopark tarafından.
            meaning: From the car park side.
      walk-aksu-tram:
        target: Aksu tramvay durağına yürünür mü?
        english: Can you walk to the Aksu tram stop?
        responses:
          - target: Yarım saat sürer.
            meaning: It takes half an hour.
          - target: Bu sıcakta yürümeyin.
            meaning: Not in this heat.
      what-was-street-channel:
        isSmallTalk: true
        target: Caddedeki kanal ne işe yarardı?
        english: What was the street channel for?
        responses:
          - target: Çeşmenin suyu akardı.
            meaning: The fountain’s water ran down it.
          - target: Caddeyi serinletirdi.
            meaning: It cooled the street.
      what-period-round-towers:
        isSmallTalk: true
        target: Yuvarlak kuleler hangi dönemden?
        english: What period are the round towers?
        responses:
          - target: Helenistik dönem.
            meaning: Hellenistic.
          - target: Roma’dan önce.
            meaning: Before the Romans.
  aspendos:
    name: Aspendos
    kind: Roman Theatre
    scenario: outdoor_sight
    position: [36.9389, 31.1722]
    matchRadiusM: 350
    note: >-
      This Roman theatre still stages performances, which are ticketed apart from a daytime visit. Take the worn upper steps slowly, and
      bring a cushion for a show. If you came by taxi, agree a wait and a stop at the “su kemerleri”, the aqueducts.
    phrases:
      opera-theatre-tonight:
        target: Tiyatroda bu akşam opera var mı?
        english: Is there opera in the theatre tonight?
        responses:
          - target: Yok, festival zamanı oluyor.
            meaning: No, that’s at festival time.
          - target: Var, bileti ayrı satılıyor.
            meaning: Yes, ticketed separately.
      where-aqueducts:
        target: Su kemerleri nerede?
        english: Where are the aqueducts?
        responses:
          - target: Tepenin arkasında.
            meaning: Behind the hill.
          - target: Arabayla beş dakika.
            meaning: Five minutes by car.
      any-cushions-stone-seats:
        target: Taş sıralar için minder var mı?
        english: Any cushions for the stone seats?
        responses:
          - target: Konser günleri kiralıyoruz.
            meaning: We hire them out on concert days.
          - target: Kendiniz getirin.
            meaning: Bring your own.
      sound-carry-top:
        isSmallTalk: true
        target: Ses en üstten duyulur mu?
        english: Does sound carry to the top?
        responses:
          - target: Duyulur, çıkıp deneyin.
            meaning: It does; go up and try.
          - target: Çok net duyulur.
            meaning: Very clearly.
  termessos:
    name: Termessos
    kind: Ancient City
    scenario: outdoor_sight
    position: [36.9825, 30.4647]
    matchRadiusM: 600
    note: >-
      These mountain ruins defied Alexander the Great. Wear boots and carry water.
    phrases:
      how-long-climb-theatre:
        answerInput: number
        target: Tiyatroya çıkmak ne kadar sürer?
        english: How long is the climb to the theatre?
        responses:
          - target: Yarım saat ama yol dik.
            meaning: Half an hour, but the path is steep.
          - target: Yavaş çıkarsanız kırk dakika.
            meaning: Forty minutes, taken slowly.
      descend-past-rock-tombs:
        target: Kaya mezarlarının olduğu yoldan inebilir miyim?
        english: Can I descend past the rock tombs?
        responses:
          - target: Evet, otoparka çıkar.
            meaning: Yes, it ends at the car park.
          - target: Yağmurda inmeyin.
            meaning: Not in rain.
      water-sold-up-mountain:
        target: Dağda su satılıyor mu?
        english: Is water sold up the mountain?
        responses:
          - target: Hayır, buradan alın.
            meaning: No, get it here.
          - target: Yukarıda hiçbir şey yok.
            meaning: There’s nothing up there.
      how-far-from-gate:
        answerInput: number
        target: Kapıdan harabelere kaç kilometre?
        english: How far from the gate to the ruins?
        responses:
          - target: Dokuz kilometre.
            meaning: Nine kilometres.
          - target: Epey var, araba lazım.
            meaning: It’s a long way; you need a car.
  phaselis:
    name: Phaselis
    kind: Ancient City
    scenario: outdoor_sight
    position: [36.525, 30.552]
    matchRadiusM: 500
    note: >-
      Ruins stand in pine woods between three bays. Bring swimwear and light no fires.
    phrases:
      swim-ancient-harbour:
        target: Antik limanda yüzülür mü?
        english: Can you swim in the ancient harbour?
        responses:
          - target: Evet, su sığ.
            meaning: Yes, it’s shallow.
          - target: Yüzülür ama taşlara dikkat edin.
            meaning: You can, but mind the stones.
      which-three-bays-sandy:
        target: Üç koydan hangisi kumlu?
        english: Which of the three bays is sandy?
        responses:
          - target: Güneydeki.
            meaning: The southern one.
          - target: Caddenin sonundaki.
            meaning: The one at the street’s end.
      mount-tahtali-visible-from:
        target: Tiyatrodan Tahtalı görünür mü?
        english: Is Mount Tahtalı visible from the theatre?
        responses:
          - target: Evet, tam karşıda.
            meaning: Yes, straight ahead.
          - target: Bulut yoksa görünür.
            meaning: It is if there’s no cloud.
      kemer-minibus-come:
        target: Kemer dolmuşu içeri giriyor mu?
        english: Does the Kemer minibus come in?
        responses:
          - target: Bazıları giriyor.
            meaning: Some do.
          - target: Girmiyor, ana yola çıkmanız lazım.
            meaning: No, you need to go up to the main road.
  karaalioglu-park:
    name: Karaalioğlu Park
    localName: Karaalioğlu Parkı
    kind: Park
    scenario: outdoor_sight
    position: [36.879, 30.707]
    matchRadiusM: 220
    note: >-
      Clifftop terraces look across the gulf, and families stroll here at sunset. Many locals say “Karaoğlan Parkı”, so try that if you get
      a blank look. Stay behind the walls, as the cliff edges crumble.
    phrases:
      which-way-hidirlik-tower:
        target: Hıdırlık Kulesi ne tarafta?
        english: Which way is Hıdırlık Tower?
        responses:
          - target: Denize bakınca sağda.
            meaning: On the right, facing the sea.
          - target: Parkın ucunda.
            meaning: At the park’s edge.
      wheres-big-hand-sculpture:
        target: Büyük el heykeli nerede?
        english: Where’s the big hand sculpture?
        responses:
          - target: Deniz tarafında.
            meaning: On the sea side.
          - target: Terasa doğru gidin.
            meaning: Head for the terrace.
      way-down-cliff:
        target: Falezden denize iniş var mı?
        english: Is there a way down the cliff?
        responses:
          - target: İlerideki plajdan.
            meaning: At the beach further on.
          - target: Buradan inmeyin, tehlikeli.
            meaning: Don’t go down here; it’s dangerous.
      what-mountains-opposite:
        isSmallTalk: true
        target: Karşıdaki dağların adı ne?
        english: What are the mountains opposite?
        responses:
          - target: Bey Dağları.
            meaning: The Bey Mountains.
          - target: Toroslar.
            meaning: The Taurus range.
  7-mehmet:
    name: 7 Mehmet
    scenario: restaurant
    position: [36.8806, 30.6692]
    matchRadiusM: 150
    note: >-
      Generations of one family have cooked Antalya dishes here. Book for dinner.
    phrases:
      bean-salad-come-with:
        target: Piyazınız tahinli mi?
        english: Does the bean salad come with tahini?
        responses:
          - target: Evet, Antalya usulü.
            meaning: Yes, Antalya style.
          - target: Evet, üstünde yumurta da var.
            meaning: Yes, with egg on top too.
      what-hibes:
        target: Hibeş nedir?
        english: What is hibeş?
        responses:
          - target: Tahinli, acılı meze.
            meaning: A spicy tahini dip.
          - target: Az getireyim, tadın.
            meaning: I’ll bring some to taste.
      roast-kid:
        target: Oğlak tandır var mı?
        english: Is there roast kid?
        responses:
          - target: Mevsiminde var.
            meaning: In season.
          - target: Bugün kuzu var.
            meaning: It’s lamb today.
      try-bergamot-rice:
        target: Bergamotlu pilavı denemek istiyorum.
        english: I’d like to try the bergamot rice.
        responses:
          - target: Etin yanına çok yakışır.
            meaning: It goes well with meat.
          - target: Bugün iç pilav var.
            meaning: Today it’s spiced pilaf.
  antalya-airport:
    name: Antalya Airport
    localName: Antalya Havalimanı
    scenario: airport
    position: [36.8993, 30.8014]
    matchRadiusM: 1500
    note: >-
      The terminals are far apart, so tell your driver “iç hatlar” for domestic or give the international terminal number. Package transfers
      meet at the operators’ desks outside arrivals. For town, follow the signs to the Antray tram.
    phrases:
      terminal-one-or-two:
        target: Birinci terminal mi, ikinci mi?
        english: Terminal one or two?
        responses:
          - target: Hangi havayolu?
            meaning: Which airline?
          - target: Sizinki ikinci.
            meaning: Yours is two.
      which-tram-stop-old:
        target: Kaleiçi için tramvaydan hangi durakta ineyim?
        english: Which tram stop for the old town?
        responses:
          - target: İsmetpaşa’da.
            meaning: At İsmetpaşa.
          - target: Merkezde ineceksiniz, ben size söylerim.
            meaning: You get off in the centre; I’ll tell you when.
      where-tour-coaches-wait:
        target: Tur otobüsleri nerede bekliyor?
        english: Where do the tour coaches wait?
        responses:
          - target: Dışarıdaki acentelere sorun.
            meaning: Ask the tour operators outside.
          - target: Hangi acente?
            meaning: Which operator?
      shuttle-alanya:
        target: Alanya’ya servis var mı?
        english: Is there a shuttle to Alanya?
        responses:
          - target: Önceden ayırtmak lazım.
            meaning: You must book ahead.
          - target: Otogardan otobüs var.
            meaning: There’s a bus from the coach station.
  antalya-coach-station:
    name: Antalya Coach Station
    localName: Antalya Otogarı
    scenario: metro_bus
    position: [36.9212, 30.6648]
    matchRadiusM: 300
    note: >-
      Intercity coaches and coastal minibuses use separate halls. Ask for “ilçeler” for nearby resorts.
    phrases:
      which-regional-terminal:
        target: İlçeler terminali hangisi?
        english: Which is the regional terminal?
        responses:
          - target: Yandaki bina.
            meaning: The next building.
          - target: Burası, buyurun.
            meaning: This one.
      kas-bus-take-coast:
        target: Kaş otobüsü sahilden mi gidiyor?
        english: Does the Kaş bus take the coast road?
        responses:
          - target: Evet, dört saat sürüyor.
            meaning: Yes, it takes four hours.
          - target: Evet, deniz manzarası için sola oturun.
            meaning: Yes; sit on the left for the sea view.
      getting-off-olympos-junction:
        target: Olimpos kavşağında ineceğim.
        english: I’m getting off at the Olympos junction.
        responses:
          - target: Oradan dolmuş var.
            meaning: There’s a minibus from there.
          - target: Şoföre de söyleyin.
            meaning: Tell the driver too.
      side-get-off-manavgat:
        target: Side için Manavgat’ta mı ineyim?
        english: For Side, do I get off at Manavgat?
        responses:
          - target: Evet, oradan dolmuşa binin.
            meaning: Yes, take a minibus from there.
          - target: Biz direkt gidiyoruz.
            meaning: We go direct.
  kursunlu-waterfall:
    name: Kurşunlu Waterfall
    localName: Kurşunlu Şelalesi
    kind: Waterfall
    scenario: outdoor_sight
    position: [37.003, 30.821]
    matchRadiusM: 300
    note: >-
      A woodland trail links green pools, which are for looking at rather than swimming. Pay at the park gate, and ask there when the bus
      returns. Hold the rail on the wet steps by the falls.
    phrases:
      forest-trail-loop-back:
        target: Orman yolu tekrar girişe çıkıyor mu?
        english: Does the forest trail lead back to the entrance?
        responses:
          - target: Evet, kırk dakikada.
            meaning: Yes, in forty minutes.
          - target: Hayır, çıkış kapısına gider.
            meaning: No, it leads to the exit.
      swimming-allowed-pool:
        target: Gölette yüzmek serbest mi?
        english: Is swimming allowed in the pool?
        responses:
          - target: Hayır, yasak.
            meaning: No, it’s forbidden.
          - target: Sadece bakabilirsiniz.
            meaning: You can only look.
      much-water-season:
        target: Bu mevsimde şelalenin suyu bol mu?
        english: Is there much water in the falls at this time of year?
        responses:
          - target: Biraz az, baharda daha çok olur.
            meaning: It’s a bit low; there’s more in spring.
          - target: Evet, şu an gürül gürül akıyor.
            meaning: Yes, it’s in full flow now.
      wheres-watermill:
        target: Su değirmeni nerede?
        english: Where’s the watermill?
        responses:
          - target: Şelalenin yakınında.
            meaning: Near the falls.
          - target: Aşağı inince.
            meaning: Once you’re down.
