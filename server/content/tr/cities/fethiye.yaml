name: Fethiye
countryCode: TR
position: [36.6217, 29.1164]
radiusKm: 45
venues:
  oludeniz-blue-lagoon:
    name: Ölüdeniz Blue Lagoon
    localName: Ölüdeniz Tabiat Parkı
    scenario: beach
    position: [36.55, 29.113]
    matchRadiusM: 400
    note: >-
      The sheltered lagoon lies in a nature park with an entry fee. Come early in summer.
    phrases:
      lagoon-side-calmer:
        target: Lagün tarafı daha mı sakin?
        english: Is the lagoon side calmer?
        responses:
          - target: Evet, hiç dalga yok.
            meaning: Yes, no waves at all.
          - target: Sakin ama daha kalabalık.
            meaning: It’s calmer, but busier.
      pedalos-lagoon:
        target: Lagünde deniz bisikleti var mı?
        english: Are there pedalos on the lagoon?
        responses:
          - target: Saatlik kiralıyoruz.
            meaning: We hire them by the hour.
          - target: Var ama şu an hepsi dolu.
            meaning: Yes, but they’re all taken just now.
      how-far-walk-sand:
        answerInput: number
        target: Kumburnu’na yürümek ne kadar sürer?
        english: How long is the walk to the sand spit?
        responses:
          - target: On dakika kadar.
            meaning: About ten minutes.
          - target: Yakın, tahta yolu takip edin.
            meaning: It’s close; follow the boardwalk.
      swim-across-channel:
        target: Kanalı yüzerek geçebilir miyim?
        english: Can I swim across the channel?
        responses:
          - target: Derin, tavsiye etmem.
            meaning: It’s deep; I wouldn’t.
          - target: Hayır, şamandıraları geçmeyin.
            meaning: No, don’t go past the buoys.
  belcekiz-beach:
    name: Belcekız Beach
    localName: Belcekız Plajı
    scenario: beach
    position: [36.5455, 29.122]
    matchRadiusM: 400
    note: >-
      Paragliders land on the promenade here. Look up before crossing their landing areas.
    phrases:
      paragliding-include-insurance:
        target: Yamaç paraşütüne sigorta dahil mi?
        english: Does paragliding include insurance?
        responses:
          - target: Evet, poliçe burada.
            meaning: Yes, here’s the policy.
          - target: Dahil, fotoğraf ayrı.
            meaning: Yes; photos are extra.
      may-see-pilots-licence:
        target: Pilotun lisansını görebilir miyim?
        english: May I see the pilot’s licence?
        responses:
          - target: Tabii, buyurun.
            meaning: Of course, here.
          - target: Ofiste, getireyim.
            meaning: It’s in the office; I’ll fetch it.
      where-paragliders-land:
        target: Paraşütler nereye iniyor?
        english: Where do the paragliders land?
        responses:
          - target: Çimlere, orada durmayın.
            meaning: On the grass; don’t stand there.
          - target: Hemen arkanıza.
            meaning: Right behind you.
      which-butterfly-valley-boat:
        target: Kelebekler Vadisi teknesi hangisi?
        english: Which is the Butterfly Valley boat?
        responses:
          - target: Şu küçük olan.
            meaning: That small one.
          - target: Deniz dalgalı, bugün kalkmıyor.
            meaning: The sea’s rough; it isn’t going today.
  kayakoy:
    name: Kayaköy
    kind: Abandoned Village
    scenario: outdoor_sight
    position: [36.575, 29.091]
    matchRadiusM: 400
    note: >-
      This Greek town emptied in the 1923 population exchange. Stay out of unstable houses.
    phrases:
      enter-lower-church:
        target: Aşağı kiliseye girilir mi?
        english: Can you enter the lower church?
        responses:
          - target: Kapıdan bakabilirsiniz.
            meaning: You can look from the gate.
          - target: Onarım var.
            meaning: It’s under repair.
      oludeniz-path-marked:
        target: Ölüdeniz patikası işaretli mi?
        english: Is the Ölüdeniz path marked?
        responses:
          - target: Evet, taşlardaki işaretleri takip edin.
            meaning: Yes, follow the marks on the rocks.
          - target: İşaretli ama yanınıza su alın.
            meaning: It is, but take water.
      see-sea-from-hilltop:
        target: Tepedeki şapelden deniz görünür mü?
        english: Can you see the sea from the hilltop chapel?
        responses:
          - target: Evet, çıkmaya değer.
            meaning: Yes, it’s worth the climb.
          - target: Görünür, yirmi dakikada çıkarsınız.
            meaning: You can; it’s a twenty-minute climb.
      why-was-village-left:
        isSmallTalk: true
        target: Köy neden terk edildi?
        english: Why was the village abandoned?
        responses:
          - target: Mübadelede Rumlar gitti.
            meaning: The Greeks left in the population exchange.
          - target: Önce mübadele, sonra deprem oldu.
            meaning: First the population exchange, then an earthquake.
  tomb-of-amyntas:
    name: Tomb of Amyntas
    localName: Amintas Kaya Mezarı
    kind: Rock Tomb
    scenario: outdoor_sight
    position: [36.6184, 29.1178]
    matchRadiusM: 100
    note: >-
      A Lycian temple front is carved into the cliff. Climb the steps in the cooler evening.
    phrases:
      how-many-steps-tomb:
        answerInput: number
        target: Mezara kadar kaç basamak var?
        english: How many steps to the tomb?
        responses:
          - target: İki yüz kadar.
            meaning: About two hundred.
          - target: Çok değil ama dik.
            meaning: Not many, but steep.
      wheres-sarcophagus-road:
        target: Yolun ortasındaki lahit nerede?
        english: Where’s the sarcophagus in the road?
        responses:
          - target: Aşağı sokakta.
            meaning: In the street below.
          - target: Kayaköy yolunda.
            meaning: On the Kayaköy road.
      who-was-amyntas:
        isSmallTalk: true
        target: Amintas kimdi?
        english: Who was Amyntas?
        responses:
          - target: Pek bilinmiyor.
            meaning: Little is known.
          - target: Sadece adı yazılı.
            meaning: Only his name is inscribed.
      tomb-empty-inside:
        isSmallTalk: true
        target: Mezarın içi boş mu?
        english: Is the tomb empty inside?
        responses:
          - target: Evet, soyulmuş.
            meaning: Yes, it was robbed.
          - target: Boş, küçük bir oda sadece.
            meaning: Yes, it’s just a small room.
  fethiye-fish-market:
    name: Fethiye Fish Market
    localName: Fethiye Balık Pazarı
    kind: Fish Market
    scenario: market
    position: [36.6222, 29.1123]
    note: >-
      Buy fish at the central stalls and have a surrounding restaurant cook it. Agree both prices first.
    phrases:
      cook-fish-ive-bought:
        target: Aldığım balığı pişirir misiniz?
        english: Will you cook the fish I’ve bought?
        responses:
          - target: Izgara mı, tava mı?
            meaning: Grilled or fried?
          - target: Tabii, balıkçı bize getirir.
            meaning: Of course; the fishmonger will bring it over.
      cooking-charge-per-person:
        target: Pişirme ücreti kişi başı mı?
        english: Is the cooking charge per person?
        responses:
          - target: Evet, salata dahil.
            meaning: Yes, salad included.
          - target: Kişi başı, mezeler ayrı.
            meaning: Per person; meze are extra.
      clean-two-sea-bass:
        target: İki levrek temizler misiniz?
        english: Would you clean two sea bass?
        responses:
          - target: Hangi masaya?
            meaning: For which table?
          - target: Önce tartıyorum.
            meaning: I’ll weigh them first.
      these-prawns-from-gulf:
        target: Bu karides körfezden mi?
        english: Are these prawns from the gulf?
        responses:
          - target: Evet, günlük.
            meaning: Yes, today’s.
          - target: Hayır, donmuş.
            meaning: No, frozen.
  calis-beach:
    name: Çalış Beach
    localName: Çalış Plajı
    scenario: beach
    position: [36.663, 29.108]
    matchRadiusM: 600
    note: >-
      This breezy beach is known for sunsets; say its name “chah-LUHSH”. Turtles nest here in summer, so keep parasols away from the cages
      and leave the sand dark at night. Ask for the “dolmuş tekne” to return to Fethiye by water.
    phrases:
      wheres-water-taxi-fethiye:
        target: Fethiye’ye dolmuş tekne nereden kalkıyor?
        english: Where’s the water taxi to Fethiye?
        responses:
          - target: Kanaldaki iskeleden.
            meaning: From the canal jetty.
          - target: Sezon bitti.
            meaning: The season’s over.
      these-cages-turtle-nests:
        target: Bu kafesler kaplumbağa yuvası mı?
        english: Are these cages turtle nests?
        responses:
          - target: Evet, yaklaşmayın.
            meaning: Yes, keep away.
          - target: Evet, yakınına şemsiye dikmeyin.
            meaning: Yes; don’t put a parasol near them.
      which-end-has-kitesurfing:
        target: Uçurtma sörfü nerede yapılıyor?
        english: Where’s the kitesurfing?
        responses:
          - target: Plajın kuzey ucunda.
            meaning: At the north end of the beach.
          - target: Epey ileride.
            meaning: A good way along.
      sovalye-island-opposite:
        isSmallTalk: true
        target: Karşıdaki Şövalye Adası mı?
        english: Is that Şövalye Island opposite?
        responses:
          - target: Evet, üstünde evler olan.
            meaning: Yes, the one with houses.
          - target: Hayır, o daha solda.
            meaning: No, that’s further left.
  saklikent-gorge:
    name: Saklıkent Gorge
    localName: Saklıkent Kanyonu
    kind: Gorge
    scenario: outdoor_sight
    position: [36.4738, 29.4035]
    matchRadiusM: 400
    note: >-
      A boardwalk leads to an icy river that you wade. Heed flood warnings and wear water shoes.
    phrases:
      any-flood-risk-today:
        target: Bugün sel tehlikesi var mı?
        english: Any flood risk today?
        responses:
          - target: Uyarı yok.
            meaning: There’s no warning.
          - target: Dağda yağmur var, kapalı.
            meaning: It’s raining in the hills; we’re closed.
      how-deep-water-gorge:
        target: Kanyonda su ne kadar derin?
        english: How deep is the water in the gorge?
        responses:
          - target: Dize kadar.
            meaning: Knee-deep.
          - target: Bugün yüksek, geçmeyin.
            meaning: It’s high today; don’t cross.
      rubber-shoes-hire:
        target: Lastik ayakkabı kiralanıyor mu?
        english: Are rubber shoes for hire?
        responses:
          - target: Kaç numara?
            meaning: What size?
          - target: Evet, girişteki dükkânlarda.
            meaning: Yes, at the shops by the entrance.
      need-helmet-gorge:
        target: Kanyon için baret lazım mı?
        english: Do I need a helmet for the gorge?
        responses:
          - target: Takın, taş düşebilir.
            meaning: Wear one; stones can fall.
          - target: Evet, şuradan alabilirsiniz.
            meaning: Yes, you can get one there.
  paspatur:
    name: Paspatur
    englishName: Fethiye Old Town
    scenario: bazaar
    position: [36.6212, 29.1085]
    matchRadiusM: 130
    note: >-
      The old town’s shaded lanes sell textiles and spices, and most branded goods are copies. A smiling “Sadece bakıyorum”, just looking,
      satisfies most touts. Ask whether a price is in lira or pounds before you bargain.
    phrases:
      wheres-umbrella-street:
        target: Şemsiyeli sokak nerede?
        english: Where’s the umbrella street?
        responses:
          - target: İlk sokaktan sola dönün.
            meaning: Take the first left.
          - target: Çarşının ortasında.
            meaning: In the middle of the bazaar.
      pine-honey-local:
        target: Çam balı bu yörenin mi?
        english: Is the pine honey local?
        responses:
          - target: Evet, Muğla balı.
            meaning: Yes, Muğla honey.
          - target: Tabii, bir kaşık tadın.
            meaning: Of course; taste a spoonful.
      which-way-duck-pond:
        target: Ördekli havuz ne tarafta?
        english: Which way is the duck pond?
        responses:
          - target: Kafelerin arasında.
            meaning: Among the cafés.
          - target: Hemen şu köşede.
            meaning: Just on that corner.
      any-uzumlu-weaving:
        target: Üzümlü dokuması var mı?
        english: Have you any Üzümlü weaving?
        responses:
          - target: Dastar mı? Var.
            meaning: Dastar cloth? Yes.
          - target: Köyde bulursunuz.
            meaning: You’ll find it in the village.
