name: Pamukkale
countryCode: TR
position: [37.917, 29.12]
radiusKm: 22
venues:
  pamukkale-travertines:
    name: Pamukkale Travertines
    localName: Pamukkale Travertenleri
    kind: Natural Site
    scenario: outdoor_sight
    position: [37.9215, 29.1235]
    matchRadiusM: 350
    note: >-
      You must cross the white terraces barefoot, so bring a bag for shoes, and sunglasses. Paddle only in the pools beside the path. A
      guard’s whistle means that you have strayed onto a protected part; step back at once.
    phrases:
      which-pools-may-enter:
        target: Hangi havuzlara girebilirim?
        english: Which pools may I enter?
        responses:
          - target: Yol üstündekilere.
            meaning: Those along the path.
          - target: Doğal olanlar yasak.
            meaning: The natural ones are off limits.
      walk-terraces-socks:
        target: Travertenlerde çorapla yürünür mü?
        english: Can you walk the terraces in socks?
        responses:
          - target: Çorap kayar, çıplak ayakla yürüyün.
            meaning: Socks slip; walk barefoot.
          - target: Çorap olur ama ayakkabı kesinlikle yasak.
            meaning: Socks are fine, but shoes are strictly banned.
      walk-down-village-here:
        target: Köye buradan inebilir miyim?
        english: Can I walk down to the village here?
        responses:
          - target: Evet, yarım saat sürer.
            meaning: Yes, it takes half an hour.
          - target: İnebilirsiniz ama dikkat edin, kaygan.
            meaning: You can, but take care; it’s slippery.
      why-terraces-dry:
        isSmallTalk: true
        target: Bazı teraslar neden kuru?
        english: Why are some terraces dry?
        responses:
          - target: Su sırayla veriliyor.
            meaning: The water’s rotated.
          - target: Yosun tutmasın diye kurutuyorlar.
            meaning: They dry them out to stop algae growing.
  hierapolis:
    name: Hierapolis
    kind: Ancient City
    scenario: outdoor_sight
    position: [37.9268, 29.1285]
    matchRadiusM: 500
    note: >-
      A Roman spa city spreads above the terraces, on the same ticket. Tell your driver “güney kapısı” or “kuzey kapısı”, the south or north
      gate, as they are far apart. Carry water, and do not climb on the tombs.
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
          - target: Şurada ama yaklaşmayın, gaz çıkıyor.
            meaning: Over there, but keep back; it gives off gas.
      which-gate-necropolis:
        target: Nekropol hangi kapının yakınında?
        english: Which gate is the necropolis near?
        responses:
          - target: Kuzey kapısının yakınında.
            meaning: Near the north gate.
          - target: Kuzey kapısı, iki kilometre ileride.
            meaning: The north gate, two kilometres on.
      st-philips-tomb-far:
        target: Aziz Filipus’un mezarı uzak mı?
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
    note: >-
      The museum occupies the Roman baths inside the main site. Put your shoes back on after the terraces, and ask at the door whether your
      ticket covers it. Each vaulted hall has its own entrance, so check that you have seen all three.
    phrases:
      which-hall-has-theatre:
        target: Tiyatro kabartmaları hangi salonda?
        english: Which hall has the theatre reliefs?
        responses:
          - target: En sondaki salonda.
            meaning: In the very last hall.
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
          - target: Evet, çok yakın.
            meaning: Yes, very close.
          - target: Yakın ama bugün kapalı olabilir.
            meaning: Yes, but it may be closed today.
      was-building-baths:
        isSmallTalk: true
        target: Bu bina hamam mıydı?
        english: Was this building the baths?
        responses:
          - target: Evet, Roma hamamı.
            meaning: Yes, Roman baths.
          - target: Evet, tonozlardan belli oluyor.
            meaning: Yes, you can tell from the vaults.
  laodicea:
    name: Laodicea
    localName: Laodikeia
    kind: Ancient City
    scenario: outdoor_sight
    position: [37.8358, 29.1078]
    matchRadiusM: 600
    note: >-
      One of the Seven Churches of Revelation is still being excavated. Tell the Pamukkale minibus driver “Laodikya” as you board, and
      expect a shadeless walk from the road. Pilgrims sometimes pray in the church; pass quietly.
    phrases:
      minibus-to-pamukkale:
        target: Pamukkale minibüsüne nereden binebilirim?
        english: Where can I catch the Pamukkale minibus?
        responses:
          - target: Ana yola inin, el kaldırın.
            meaning: Go down to the main road and flag it down.
          - target: Sapaktan geçiyor, on beş dakika yürürsünüz.
            meaning: It passes the turning, a fifteen-minute walk away.
      church-mosaics-view:
        target: Kilisenin mozaikleri görülebiliyor mu?
        english: Are the church mosaics on view?
        responses:
          - target: Evet, cam yürüyüş yolundan.
            meaning: Yes, from the glass walkway.
          - target: Evet, şu çatının altında.
            meaning: Yes, under that roof.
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
          - target: Batı tiyatrosu, öbürü hâlâ harabe.
            meaning: The west theatre; the other’s still a ruin.
      white-patch-pamukkale:
        isSmallTalk: true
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
    note: >-
      Pamukkale minibuses leave from the lower level; ask for “Pamukkale minibüsü”, as a coach company is also called Pamukkale. Pay the
      driver, and ignore anyone offering hotels. The railway station is across the road.
    phrases:
      pamukkale-minibus-downstairs:
        target: Pamukkale minibüsü alt katta mı?
        english: Is the Pamukkale minibus downstairs?
        responses:
          - target: Evet, yetmiş altı numaralı peronda.
            meaning: Yes, at bay seventy-six.
          - target: Yürüyen merdivenle inin.
            meaning: Take the escalator down.
      continue-karahayit:
        target: Karahayıt’a devam ediyor mu?
        english: Does it continue to Karahayıt?
        responses:
          - target: Evet, son durak orası.
            meaning: Yes, that’s the last stop.
          - target: Ediyor, oteliniz hangisi?
            meaning: It does; which is your hotel?
      drop-laodicea-turning:
        target: Laodikya sapağında indirir misiniz?
        english: Would you drop me at the Laodicea turning?
        responses:
          - target: Olur ama oradan yürümeniz lazım.
            meaning: Yes, but you’ll have to walk from there.
          - target: Tabii, öne oturun, söylerim.
            meaning: Sure, sit at the front and I’ll tell you.
      leave-case-while-see:
        target: Travertenleri gezerken bavulumu burada bırakabilir miyim?
        english: Can I leave my case here while I see the terraces?
        responses:
          - target: Emanet aşağıda.
            meaning: Left luggage is downstairs.
          - target: Biletiniz bizdense olur.
            meaning: If your ticket’s with us.
