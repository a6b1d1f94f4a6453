name: Pamukkale
countryCode: TR
position: [37.917, 29.12]
radiusKm: 22
venues:
  pamukkale-travertines:
    name: Pamukkale Travertines
    localName: Pamukkale Travertenleri
    scenario: museum
    kind: Natural site
    position: [37.9215, 29.1235]
    matchRadiusM: 350
    note: You must cross the white terraces barefoot. Bring a bag for shoes, and sunglasses.
    phrases:
      walk-terraces-socks:
        target: Travertende çorapla yürünür mü?
        english: Can you walk the terraces in socks?
        responses:
          - target: Çıplak ayak daha iyi.
            meaning: Barefoot is better.
          - target: Ayakkabı kesin yasak.
            meaning: Shoes are strictly banned.
      which-pools-may-enter:
        target: Hangi havuzlara girebilirim?
        english: Which pools may I enter?
        responses:
          - target: Yol üstündekilere.
            meaning: Those along the path.
          - target: Doğal olanlar yasak.
            meaning: The natural ones are off limits.
      why-terraces-dry:
        target: Bazı teraslar neden kuru?
        english: Why are some terraces dry?
        responses:
          - target: Su sırayla veriliyor.
            meaning: The water’s rotated.
          - target: Beyaz kalsın diye.
            meaning: To keep them white.
      walk-down-village-here:
        target: Köye buradan inebilir miyim?
        english: Can I walk down to the village here?
        responses:
          - target: Evet, yarım saat.
            meaning: Yes, half an hour.
          - target: Dikkat, kaygan.
            meaning: Careful, it’s slippery.
  hierapolis:
    name: Hierapolis
    scenario: museum
    kind: Ancient city
    position: [37.9268, 29.1285]
    matchRadiusM: 500
    note: A Roman spa city spreads above the terraces. Distances are long and shadeless.
    phrases:
      buggy-up-theatre:
        target: Tiyatroya çıkan araç var mı?
        english: Is there a buggy up to the theatre?
        responses:
          - target: Var, ücreti ayrı.
            meaning: Yes, charged separately.
          - target: Yürüyerek on dakika.
            meaning: It’s ten minutes on foot.
      wheres-gate-hell:
        target: Cehennem Kapısı nerede?
        english: Where’s the Gate to Hell?
        responses:
          - target: Tapınağın yanında.
            meaning: Beside the temple.
          - target: Yaklaşmayın, gaz var.
            meaning: Keep back; there’s gas.
      which-gate-necropolis:
        target: Büyük mezarlık hangi kapıda?
        english: Which gate is the necropolis at?
        responses:
          - target: Kuzey kapısında.
            meaning: The north gate.
          - target: İki kilometre ileride.
            meaning: Two kilometres on.
      st-philips-tomb-far:
        target: Aziz Filip’in mezarı uzak mı?
        english: Is St Philip’s tomb far?
        responses:
          - target: Tepede, yirmi dakika.
            meaning: On the hill, twenty minutes.
          - target: Tiyatronun arkasından çıkın.
            meaning: Go up behind the theatre.
  hierapolis-archaeology-museum:
    name: Hierapolis Archaeology Museum
    localName: Hierapolis Arkeoloji Müzesi
    scenario: museum
    position: [37.9248, 29.1238]
    note: The museum occupies the Roman baths. Its vaulted halls are entered separately.
    phrases:
      was-building-baths:
        target: Bu bina hamam mıydı?
        english: Was this building the baths?
        responses:
          - target: Evet, Roma hamamı.
            meaning: Yes, Roman baths.
          - target: Tavana bakın.
            meaning: Look at the ceiling.
      which-hall-has-theatre:
        target: Tiyatro kabartmaları hangi salonda?
        english: Which hall has the theatre reliefs?
        responses:
          - target: Son salon.
            meaning: The last hall.
          - target: Avludan geçin.
            meaning: Cross the courtyard.
      which-sarcophagus-from-laodicea:
        target: Laodikya’dan gelen lahit hangisi?
        english: Which sarcophagus is from Laodicea?
        responses:
          - target: Sütunlu olan.
            meaning: The one with columns.
          - target: Etiketine bakalım.
            meaning: Let’s check the label.
      antique-pool-near-museum:
        target: Antik havuz müzeye yakın mı?
        english: Is the Antique Pool near the museum?
        responses:
          - target: Hemen arkasında.
            meaning: Just behind.
          - target: Yakın, açık mı sorun.
            meaning: Yes; ask if it’s open.
  laodicea:
    name: Laodicea
    localName: Laodikeia
    scenario: museum
    kind: Ancient city
    position: [37.8358, 29.1078]
    matchRadiusM: 600
    note: One of the Seven Churches of Revelation is still being excavated. It is quieter than Hierapolis.
    phrases:
      church-mosaics-view:
        target: Kilisenin mozaikleri açık mı?
        english: Are the church mosaics on view?
        responses:
          - target: Evet, cam yoldan.
            meaning: Yes, from the glass walkway.
          - target: Çatının altında.
            meaning: Under the roof.
      syria-street:
        target: Suriye Caddesi bu mu?
        english: Is this Syria Street?
        responses:
          - target: Evet, ana cadde.
            meaning: Yes, the main street.
          - target: Kapıdan sonra başlar.
            meaning: It starts after the gate.
      which-two-theatres-restored:
        target: İki tiyatrodan hangisi onarıldı?
        english: Which of the two theatres is restored?
        responses:
          - target: Batıdaki.
            meaning: The western one.
          - target: Öbürü harabe.
            meaning: The other’s a ruin.
      white-patch-pamukkale:
        target: Karşıdaki beyazlık Pamukkale mi?
        english: Is that white patch Pamukkale?
        responses:
          - target: Evet, travertenler.
            meaning: Yes, the terraces.
          - target: Evet, on kilometre.
            meaning: Yes, ten kilometres off.
  denizli-coach-station:
    name: Denizli Coach Station
    localName: Denizli Otogarı
    scenario: metro_bus
    position: [37.7855, 29.0915]
    matchRadiusM: 180
    note: Pamukkale minibuses leave from the lower level. The railway station is across the road.
    phrases:
      pamukkale-minibus-downstairs:
        target: Pamukkale minibüsü alt katta mı?
        english: Is the Pamukkale minibus downstairs?
        responses:
          - target: Evet, yetmiş altıda.
            meaning: Yes, at bay seventy-six.
          - target: Yürüyen merdivenle inin.
            meaning: Take the escalator down.
      continue-karahayit:
        target: Karahayıt’a devam ediyor mu?
        english: Does it continue to Karahayıt?
        responses:
          - target: Evet, son durak orası.
            meaning: Yes, that’s the last stop.
          - target: Otelinizi söyleyin.
            meaning: Tell me your hotel.
      drop-laodicea-turning:
        target: Laodikya yolunda indirir misiniz?
        english: Would you drop me at the Laodicea turning?
        responses:
          - target: Olur, sonra yürürsünüz.
            meaning: Yes, then you walk.
          - target: Öne oturun.
            meaning: Sit at the front.
      leave-case-while-see:
        target: Travertenleri gezerken bavul bırakabilir miyim?
        english: Can I leave a case while I see the terraces?
        responses:
          - target: Emanet aşağıda.
            meaning: Left luggage is downstairs.
          - target: Biletiniz bizdense olur.
            meaning: If your ticket’s with us.
