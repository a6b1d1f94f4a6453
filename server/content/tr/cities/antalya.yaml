name: Antalya
countryCode: TR
position: [36.8869, 30.704]
radiusKm: 55
venues:
  hadrians-gate:
    name: Hadrian’s Gate
    localName: Hadrian Kapısı
    scenario: museum
    kind: Monument
    position: [36.8853, 30.7087]
    note: This Roman triple arch leads into the old town. Locals call it Üçkapılar.
    phrases:
      three-gates:
        target: Üçkapılar burası mı?
        english: Is this the Three Gates?
        responses:
          - target: Evet, aynı yer.
            meaning: Yes, it’s the same place.
          - target: Tam önündesiniz.
            meaning: You’re right in front.
      those-ruts-from-wheels:
        target: Yerdeki izler tekerlekten mi?
        english: Are those ruts from wheels?
        responses:
          - target: Evet, Roma arabaları.
            meaning: Yes, Roman carts.
          - target: Öyle diyorlar.
            meaning: So people say.
      way-into-old-town:
        target: Kaleiçi’ne buradan mı girilir?
        english: Is this the way into the old town?
        responses:
          - target: Evet, kemerden geçin.
            meaning: Yes, through the arch.
          - target: Araba giremez.
            meaning: Cars can’t get in.
      when-did-hadrian-come:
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
    scenario: museum
    kind: Mosque
    position: [36.8866, 30.7045]
    note: The fluted Seljuk minaret is the city’s emblem. The mosque beside it is in use.
    phrases:
      how-many-flutes-has:
        target: Minarede kaç yiv var?
        english: How many flutes has the minaret?
        responses:
          - target: Sekiz tane.
            meaning: Eight.
          - target: Sayın bakalım.
            meaning: Try counting.
      what-channels-under-glass:
        target: Camın altındaki kanallar ne?
        english: What are the channels under the glass?
        responses:
          - target: Eski su yolları.
            meaning: Old water conduits.
          - target: Kazıda çıktı.
            meaning: They were found in a dig.
      which-building-dervish-lodge:
        target: Mevlevihane hangi bina?
        english: Which building is the dervish lodge?
        responses:
          - target: Yukarıdaki kubbeli.
            meaning: The domed one above.
          - target: Avlunun öbür ucunda.
            meaning: Across the courtyard.
      minaret-seljuk:
        target: Bu minare Selçuklu mu?
        english: Is this minaret Seljuk?
        responses:
          - target: Evet, sekiz asırlık.
            meaning: Yes, eight centuries old.
          - target: Evet, cami daha yeni.
            meaning: Yes; the mosque is later.
  old-harbour:
    name: Old Harbour
    localName: Kaleiçi Yat Limanı
    scenario: metro_bus
    kind: Harbour
    position: [36.8843, 30.7017]
    matchRadiusM: 150
    note: Excursion boats fill the Roman harbour. Agree the route, length and price before boarding.
    phrases:
      boat-go-as-far:
        target: Tekne şelaleye kadar gidiyor mu?
        english: Does the boat go as far as the waterfall?
        responses:
          - target: Uzun turda, evet.
            meaning: On the long trip.
          - target: Bugün dalga var.
            meaning: It’s too rough today.
      boat-leave-before-its:
        target: Tekne dolmadan kalkar mı?
        english: Will the boat leave before it’s full?
        responses:
          - target: Tam ikide kalkar.
            meaning: It leaves at two sharp.
          - target: Dört kişi daha lazım.
            meaning: We need four more.
      swim-stop-by-cliffs:
        target: Falezlerde yüzme molası var mı?
        english: Is there a swim stop by the cliffs?
        responses:
          - target: Yarım saat var.
            meaning: Half an hour.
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
    note: This long pebble beach faces the mountains. It shelves steeply.
    phrases:
      pebbles-all-along:
        target: Sahil boyunca hep çakıl mı?
        english: Is it pebbles all along?
        responses:
          - target: Evet, terlik giyin.
            meaning: Yes, wear sandals.
          - target: Kum için Lara’ya.
            meaning: For sand, go to Lara.
      which-council-beach:
        target: Belediye plajı hangisi?
        english: Which is the council beach?
        responses:
          - target: Varyant tarafında.
            meaning: At the Varyant end.
          - target: Biraz daha yürüyün.
            meaning: Walk a bit further.
      why-water-cold-here:
        target: Su burada neden soğuk?
        english: Why is the water cold here?
        responses:
          - target: Kaynak suyu karışıyor.
            meaning: Spring water flows in.
          - target: İleride daha sıcak.
            meaning: It’s warmer further on.
      tram-top-hill:
        target: Tramvay yokuşun üstünde mi?
        english: Is the tram at the top of the hill?
        responses:
          - target: Evet, müze durağı.
            meaning: Yes, the museum stop.
          - target: Otobüs daha yakın.
            meaning: The bus is nearer.
  lara-beach:
    name: Lara Beach
    localName: Lara Plajı
    scenario: beach
    position: [36.849, 30.835]
    matchRadiusM: 600
    note: Dark sand runs east towards the resort hotels. It gets very hot underfoot.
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
        target: Lara’dan merkeze otobüs nerede?
        english: Where’s the bus from Lara to town?
        responses:
          - target: Ana caddede.
            meaning: On the main road.
          - target: Otoparkın çıkışında.
            meaning: At the car park exit.
  mermerli-beach:
    name: Mermerli Beach
    localName: Mermerli Plajı
    scenario: beach
    position: [36.8829, 30.7027]
    note: This tiny cove lies under the old town walls. Pay at the restaurant above.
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
        target: Yemek aşağıya geliyor mu?
        english: Is food brought down?
        responses:
          - target: Garsona söyleyin.
            meaning: Tell the waiter.
          - target: Sadece içecek.
            meaning: Only drinks.
      see-old-town-come:
        target: Kaleiçi’ni gezip dönebilir miyim?
        english: Can I see the old town and come back?
        responses:
          - target: Fişi saklayın.
            meaning: Keep the receipt.
          - target: Yerinizi tutamayız.
            meaning: We can’t hold your spot.
  upper-duden-waterfall:
    name: Upper Düden Waterfall
    localName: Düden Şelalesi
    scenario: museum
    kind: Waterfall
    position: [36.9645, 30.7268]
    matchRadiusM: 200
    note: A shaded park surrounds these falls. A wet cave leads behind the water.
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
          - target: Bu yukarı şelale.
            meaning: This is the upper one.
      pushchair-go-into-cave:
        target: Mağaraya pusetle inilir mi?
        english: Can a pushchair go into the cave?
        responses:
          - target: Hayır, merdiven dar.
            meaning: No, the stairs are narrow.
          - target: Yukarıda bırakın.
            meaning: Leave it at the top.
      gozleme-by-stream:
        target: Dere kenarında gözleme var mı?
        english: Is there gözleme by the stream?
        responses:
          - target: Köprüyü geçince.
            meaning: Over the bridge.
          - target: Çıkışta yapıyorlar.
            meaning: They make it at the exit.
  perge:
    name: Perge
    scenario: museum
    kind: Ancient city
    position: [36.961, 30.854]
    matchRadiusM: 600
    note: Colonnaded streets cross this large Roman city. Bring a hat and water.
    phrases:
      where-enter-stadium:
        target: Stadyuma nereden girilir?
        english: Where do you enter the stadium?
        responses:
          - target: Kemerlerin altından.
            meaning: Under the arches.
          - target: Otoparka doğru.
            meaning: Towards the car park.
      what-was-street-channel:
        target: Caddedeki kanal ne içindi?
        english: What was the street channel for?
        responses:
          - target: Çeşmenin suyu akardı.
            meaning: The fountain’s water ran down it.
          - target: Serinlik için.
            meaning: For coolness.
      what-period-round-towers:
        target: Yuvarlak kuleler hangi dönemden?
        english: What period are the round towers?
        responses:
          - target: Helenistik dönem.
            meaning: Hellenistic.
          - target: Roma’dan önce.
            meaning: Before the Romans.
      walk-aksu-tram:
        target: Aksu tramvayına yürünür mü?
        english: Can you walk to the Aksu tram?
        responses:
          - target: Yarım saat sürer.
            meaning: It takes half an hour.
          - target: Bu sıcakta yürümeyin.
            meaning: Not in this heat.
  aspendos:
    name: Aspendos
    scenario: museum
    kind: Roman theatre
    position: [36.9389, 31.1722]
    matchRadiusM: 350
    note: This Roman theatre still stages performances. The upper steps are steep and worn.
    phrases:
      opera-theatre-tonight:
        target: Tiyatroda bu akşam opera var mı?
        english: Is there opera in the theatre tonight?
        responses:
          - target: Festivalde oluyor.
            meaning: That’s during the festival.
          - target: Var, bileti ayrı satılıyor.
            meaning: Yes, ticketed separately.
      sound-carry-top:
        target: Ses en üstten duyulur mu?
        english: Does sound carry to the top?
        responses:
          - target: Çıkın, deneyin.
            meaning: Go up and try.
          - target: Çok net duyulur.
            meaning: Very clearly.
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
          - target: Konserde kiralanır.
            meaning: They’re hired out at concerts.
          - target: Kendiniz getirin.
            meaning: Bring your own.
  termessos:
    name: Termessos
    scenario: museum
    kind: Ancient city
    position: [36.9825, 30.4647]
    matchRadiusM: 600
    note: These mountain ruins defied Alexander the Great. Wear boots and carry water.
    phrases:
      how-long-climb-theatre:
        target: Tiyatroya tırmanış ne kadar?
        english: How long is the climb to the theatre?
        responses:
          - target: Yarım saat, dik.
            meaning: Half an hour, steep.
          - target: Yavaş çıkarsanız kırk dakika.
            meaning: Forty minutes, taken slowly.
      descend-past-rock-tombs:
        target: Kaya mezarlarından inebilir miyim?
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
        target: Kapıdan harabelere kaç kilometre?
        english: How far from the gate to the ruins?
        responses:
          - target: Dokuz kilometre.
            meaning: Nine kilometres.
          - target: Araba lazım.
            meaning: You need a car.
  phaselis:
    name: Phaselis
    scenario: museum
    kind: Ancient city
    position: [36.525, 30.552]
    matchRadiusM: 500
    note: Ruins stand in pine woods between three bays. Bring swimwear and light no fires.
    phrases:
      swim-ancient-harbour:
        target: Antik limanda yüzülür mü?
        english: Can you swim in the ancient harbour?
        responses:
          - target: Evet, su sığ.
            meaning: Yes, it’s shallow.
          - target: Taşlara dikkat edin.
            meaning: Mind the stones.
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
          - target: Evet, tam karşısı.
            meaning: Yes, straight ahead.
          - target: Bulut yoksa.
            meaning: If there’s no cloud.
      kemer-minibus-come:
        target: Kemer dolmuşu içeri giriyor mu?
        english: Does the Kemer minibus come in?
        responses:
          - target: Bazıları giriyor.
            meaning: Some do.
          - target: Ana yola yürüyün.
            meaning: Walk to the main road.
  karaalioglu-park:
    name: Karaalioğlu Park
    localName: Karaalioğlu Parkı
    scenario: museum
    kind: Park
    position: [36.879, 30.707]
    matchRadiusM: 220
    note: Clifftop terraces look across the gulf. Families stroll here at sunset.
    phrases:
      which-way-hidirlik-tower:
        target: Hıdırlık Kulesi ne tarafta?
        english: Which way is Hıdırlık Tower?
        responses:
          - target: Denize bakınca sağda.
            meaning: On the right, facing the sea.
          - target: Parkın ucunda.
            meaning: At the park’s edge.
      what-mountains-opposite:
        target: Karşıdaki dağların adı ne?
        english: What are the mountains opposite?
        responses:
          - target: Bey Dağları.
            meaning: The Bey Mountains.
          - target: Toroslar.
            meaning: The Taurus range.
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
          - target: Buradan tehlikeli.
            meaning: It’s dangerous here.
  7-mehmet:
    name: 7 Mehmet
    scenario: restaurant
    position: [36.8806, 30.6692]
    matchRadiusM: 150
    note: Generations of one family have cooked Antalya dishes here. Book for dinner.
    phrases:
      bean-salad-come-with:
        target: Piyaz tahinli mi geliyor?
        english: Does the bean salad come with tahini?
        responses:
          - target: Evet, Antalya usulü.
            meaning: Yes, Antalya style.
          - target: Yumurta da var.
            meaning: There’s egg too.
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
          - target: Ete çok yakışır.
            meaning: It goes well with meat.
          - target: Bugün iç pilav var.
            meaning: Today it’s spiced pilaf.
  antalya-airport:
    name: Antalya Airport
    localName: Antalya Havalimanı
    scenario: airport
    position: [36.8993, 30.8014]
    matchRadiusM: 1500
    note: The terminals are far apart, so check yours. A tram runs to town.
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
        target: Kaleiçi için hangi durakta ineyim?
        english: Which tram stop for the old town?
        responses:
          - target: İsmetpaşa’da.
            meaning: At İsmetpaşa.
          - target: Merkezde, söylerim.
            meaning: In the centre; I’ll tell you.
      where-tour-coaches-wait:
        target: Tur otobüsleri nerede bekliyor?
        english: Where do the tour coaches wait?
        responses:
          - target: Dışarıdaki masalara sorun.
            meaning: Ask at the desks outside.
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
    note: Intercity coaches and coastal minibuses use separate halls. Ask for “ilçeler” for nearby resorts.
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
          - target: Evet, dört saat.
            meaning: Yes, four hours.
          - target: Sola oturun, deniz orada.
            meaning: Sit on the left for the sea.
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
          - target: Evet, sonra dolmuş.
            meaning: Yes, then a minibus.
          - target: Biz direkt gidiyoruz.
            meaning: We go direct.
  kursunlu-waterfall:
    name: Kurşunlu Waterfall
    localName: Kurşunlu Şelalesi
    scenario: museum
    kind: Waterfall
    position: [37.003, 30.821]
    matchRadiusM: 300
    note: A woodland trail links green pools. Steps near the falls are slippery.
    phrases:
      swimming-allowed-pool:
        target: Gölette yüzmek serbest mi?
        english: Is swimming allowed in the pool?
        responses:
          - target: Hayır, yasak.
            meaning: No, it’s forbidden.
          - target: Sadece bakabilirsiniz.
            meaning: You can only look.
      forest-trail-loop-back:
        target: Orman yolu başa dönüyor mu?
        english: Does the forest trail loop back?
        responses:
          - target: Evet, kırk dakikada.
            meaning: Yes, in forty minutes.
          - target: Çıkışa gider.
            meaning: It leads to the exit.
      much-water-season:
        target: Şelalede bu mevsim su çok mu?
        english: Is there much water this season?
        responses:
          - target: Baharda daha çok.
            meaning: More in spring.
          - target: Şimdi çok güzel.
            meaning: It’s lovely now.
      wheres-watermill:
        target: Su değirmeni nerede?
        english: Where’s the watermill?
        responses:
          - target: Şelalenin yakınında.
            meaning: Near the falls.
          - target: Aşağı inince.
            meaning: Once you’re down.
