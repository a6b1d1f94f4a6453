name: Selçuk
countryCode: TR
position: [37.95, 27.369]
radiusKm: 15
venues:
  ephesus:
    name: Ephesus
    localName: Efes Antik Kenti
    scenario: museum
    kind: Ancient city
    position: [37.9395, 27.341]
    matchRadiusM: 600
    note: The ruins run downhill from the upper gate to the lower. The marble is slippery and shade scarce.
    phrases:
      which-way-library-celsus:
        target: Celsus Kütüphanesi ne tarafta?
        english: Which way is the Library of Celsus?
        responses:
          - target: Caddenin sonunda.
            meaning: At the end of the street.
          - target: Tiyatrodan sonra.
            meaning: Past the theatre.
      terrace-houses-extra:
        target: Yamaç Evler ayrı bilet mi?
        english: Are the Terrace Houses extra?
        responses:
          - target: Evet, ayrı.
            meaning: Yes, they are.
          - target: Sizde dahil.
            meaning: Yours includes them.
      leave-by-lower-gate:
        target: Alt kapıdan çıkabilir miyim?
        english: Can I leave by the lower gate?
        responses:
          - target: Evet, dolmuş orada.
            meaning: Yes, the minibus is there.
          - target: Arabanız hangi kapıda?
            meaning: Which gate is your car at?
      ephesus-open-night-too:
        target: Efes gece de açık mı?
        english: Is Ephesus open at night too?
        responses:
          - target: Yazın bazı günler.
            meaning: Some days in summer.
          - target: Bu mevsimde değil.
            meaning: Not this season.
  house-of-the-virgin-mary:
    name: House of the Virgin Mary
    localName: Meryem Ana Evi
    scenario: museum
    kind: Shrine
    position: [37.9116, 27.334]
    matchRadiusM: 200
    note: Christians and Muslims both visit this hillside chapel. Keep silent inside.
    phrases:
      wheres-wishing-wall:
        target: Dilek duvarı nerede?
        english: Where’s the wishing wall?
        responses:
          - target: Çeşmelerin yanında.
            meaning: By the fountains.
          - target: Çıkınca aşağıda.
            meaning: Below the exit.
      may-take-holy-water:
        target: Kutsal sudan doldurabilir miyim?
        english: May I take some holy water?
        responses:
          - target: Şişeniz var mı?
            meaning: Have you a bottle?
          - target: Musluklar aşağıda.
            meaning: The taps are below.
      did-mary-live-here:
        target: Meryem Ana burada mı yaşadı?
        english: Did Mary live here?
        responses:
          - target: Öyle inanılıyor.
            meaning: So it’s believed.
          - target: Son yıllarında, derler.
            meaning: In her last years, they say.
      find-taxi-back-down:
        target: Dağdan dönüşe taksi bulunur mu?
        english: Can I find a taxi back down?
        responses:
          - target: Zor, şoför beklesin.
            meaning: Unlikely; have your driver wait.
          - target: Telefonla çağırırız.
            meaning: We’ll phone for one.
  ephesus-museum:
    name: Ephesus Museum
    localName: Efes Müzesi
    scenario: museum
    position: [37.9489, 27.3677]
    note: The finds from Ephesus are shown in town. It makes a cool stop at midday.
    phrases:
      where-artemis-statues:
        target: Artemis heykelleri nerede?
        english: Where are the Artemis statues?
        responses:
          - target: Sona doğru.
            meaning: Towards the end.
          - target: Kendi salonunda.
            meaning: In their own hall.
      which-finds-from-terrace:
        target: Yamaç Evler’den çıkanlar hangileri?
        english: Which finds are from the Terrace Houses?
        responses:
          - target: Bu odadakiler.
            meaning: Those in this room.
          - target: Yan salondakiler.
            meaning: Those next door.
      looking-eros-dolphin:
        target: Yunuslu Eros’u arıyorum.
        english: I’m looking for Eros on the dolphin.
        responses:
          - target: Küçük, vitrinde.
            meaning: It’s small, in a case.
          - target: Geride kaldı.
            meaning: It’s back there.
      whose-giant-head:
        target: Bu dev baş kimin?
        english: Whose is this giant head?
        responses:
          - target: Bir Roma imparatorunun.
            meaning: A Roman emperor’s.
          - target: Kolu da yanında.
            meaning: His arm’s beside it.
  temple-of-artemis:
    name: Temple of Artemis
    localName: Artemis Tapınağı
    scenario: museum
    kind: Ancient site
    position: [37.9497, 27.3639]
    matchRadiusM: 150
    note: One re-erected column marks a Wonder of the World. Any “ancient” coins offered are fake or illegal.
    phrases:
      column-all-thats-left:
        target: Tapınaktan sadece bu sütun mu kaldı?
        english: Is this column all that’s left?
        responses:
          - target: Bir de temeller.
            meaning: And the foundations.
          - target: Parçaları Londra’da.
            meaning: Pieces are in London.
      storks-nest-top:
        target: Tepedeki leylek yuvası mı?
        english: Is that a stork’s nest on top?
        responses:
          - target: Evet, her yıl gelirler.
            meaning: Yes, they come yearly.
          - target: Şimdi boş.
            meaning: It’s empty now.
      how-many-columns-were:
        target: Eskiden kaç sütun vardı?
        english: How many columns were there?
        responses:
          - target: Yüz yirmi yedi.
            meaning: A hundred and twenty-seven.
          - target: Yüzden çok.
            meaning: More than a hundred.
      dont-want-old-coins:
        target: Eski para istemiyorum.
        english: I don’t want old coins.
        responses:
          - target: Kitap ister misiniz?
            meaning: Would you like a book?
          - target: Peki, iyi gezmeler.
            meaning: OK, enjoy your visit.
  basilica-of-st-john:
    name: Basilica of St John
    localName: Aziz Yuhanna Bazilikası
    scenario: museum
    kind: Basilica
    position: [37.9525, 27.3679]
    matchRadiusM: 120
    note: Justinian raised this church over the apostle’s reputed grave. The path continues to the castle.
    phrases:
      wheres-saints-grave:
        target: Azizin mezarı nerede?
        english: Where’s the saint’s grave?
        responses:
          - target: Dört sütunun arasında.
            meaning: Between the four columns.
          - target: Doğu tarafında.
            meaning: At the east end.
      which-baptismal-pool:
        target: Vaftiz havuzu hangisi?
        english: Which is the baptismal pool?
        responses:
          - target: Basamaklı olan.
            meaning: The one with steps.
          - target: Kuzey tarafında.
            meaning: On the north side.
      model-church:
        target: Kilisenin maketi var mı?
        english: Is there a model of the church?
        responses:
          - target: Camın içinde var.
            meaning: In a glass case.
          - target: Panoda çizimi var.
            meaning: There’s a drawing on the board.
      ticket-cover-castle:
        target: Bu biletle kaleye çıkılır mı?
        english: Does this ticket cover the castle?
        responses:
          - target: Evet, arkadan.
            meaning: Yes, from the back.
          - target: Kale erken kapanıyor.
            meaning: The castle shuts early.
  ayasuluk-castle:
    name: Ayasuluk Castle
    localName: Ayasuluk Kalesi
    scenario: museum
    kind: Castle
    position: [37.9556, 27.3681]
    matchRadiusM: 130
    note: Byzantine and Turkish walls crown Selçuk. Enter through the basilica grounds.
    phrases:
      castles-little-mosque-open:
        target: Kaledeki küçük cami açık mı?
        english: Is the castle’s little mosque open?
        responses:
          - target: Bakabilirsiniz.
            meaning: You can look in.
          - target: Kapısı kilitli.
            meaning: The door’s locked.
      did-sea-once-reach:
        target: Deniz eskiden buraya gelir miydi?
        english: Did the sea once reach here?
        responses:
          - target: Evet, ova denizdi.
            meaning: Yes, the plain was sea.
          - target: Nehir doldurdu.
            meaning: The river silted it up.
      was-first-ephesus-hill:
        target: İlk Efes bu tepede miydi?
        english: Was the first Ephesus on this hill?
        responses:
          - target: Kazılar öyle gösteriyor.
            meaning: The digs suggest so.
          - target: Evet, çok eskiden.
            meaning: Yes, very long ago.
      way-back-through-basilica:
        target: Dönüş yine bazilikadan mı?
        english: Is the way back through the basilica?
        responses:
          - target: Evet, tek kapı var.
            meaning: Yes, there’s one gate.
          - target: Aynı yoldan inin.
            meaning: Go down the same way.
  sirince:
    name: Şirince
    scenario: bazaar
    kind: Village
    position: [37.9425, 27.4325]
    matchRadiusM: 350
    note: This hill village sells fruit wines and olive oil. Tastings are usual, and the cobbles are steep.
    phrases:
      may-taste-mulberry-wine:
        target: Karadut şarabını tadabilir miyim?
        english: May I taste the mulberry wine?
        responses:
          - target: Buyurun, biraz tatlı.
            meaning: Here; it’s rather sweet.
          - target: Narlı da var.
            meaning: There’s pomegranate too.
      where-sand-brewed-coffee:
        target: Kumda kahve nerede içilir?
        english: Where can I have sand-brewed coffee?
        responses:
          - target: Meydandaki kahvede.
            meaning: At the café on the square.
          - target: Biz yapıyoruz.
            meaning: We make it.
      soap-made-olive-oil:
        target: Bu sabun zeytinyağından mı?
        english: Is this soap made of olive oil?
        responses:
          - target: Evet, ev yapımı.
            meaning: Yes, homemade.
          - target: Defneli de var.
            meaning: There’s laurel too.
      whens-last-minibus-selcuk:
        target: Selçuk’a son dolmuş kaçta?
        english: When’s the last minibus to Selçuk?
        responses:
          - target: Yedide, girişten.
            meaning: At seven, from the entrance.
          - target: Kışın daha erken.
            meaning: Earlier in winter.
  selcuk-station:
    name: Selçuk Station
    localName: Selçuk Garı
    scenario: train_station
    position: [37.9511, 27.373]
    matchRadiusM: 100
    note: Regional and suburban trains stop beside the aqueduct. They use different tickets.
    phrases:
      which-trains-quicker-airport:
        target: Havalimanına hangi tren daha hızlı?
        english: Which train’s quicker to the airport?
        responses:
          - target: Bölgesel tren.
            meaning: The regional one.
          - target: Öbürü aktarmalı.
            meaning: The other needs a change.
      pamukkale-get-off-denizli:
        target: Pamukkale için Denizli’de mi ineyim?
        english: For Pamukkale, do I get off at Denizli?
        responses:
          - target: Evet, üç saat.
            meaning: Yes, three hours.
          - target: Sonra minibüse binin.
            meaning: Then take a minibus.
      ephesus-minibus-near-station:
        target: Efes dolmuşu gara yakın mı?
        english: Is the Ephesus minibus near the station?
        responses:
          - target: Otogardan kalkar.
            meaning: It goes from the bus station.
          - target: Beş dakika yürüyün.
            meaning: Walk five minutes.
      what-arches-outside:
        target: Garın önündeki kemerler ne?
        english: What are the arches outside?
        responses:
          - target: Bizans su kemeri.
            meaning: A Byzantine aqueduct.
          - target: Leylekler orada yaşar.
            meaning: The storks live there.
  pamucak-beach:
    name: Pamucak Beach
    localName: Pamucak Plajı
    scenario: beach
    position: [37.943, 27.275]
    matchRadiusM: 600
    note: This wide sandy beach is the nearest to Ephesus. Afternoons are often windy.
    phrases:
      ride-horses-sand:
        target: Kumsalda ata binilir mi?
        english: Can you ride horses on the sand?
        responses:
          - target: Gün batımında tur var.
            meaning: There’s a sunset ride.
          - target: Çiftliğe sorun.
            meaning: Ask at the ranch.
      safe-swim-river-mouth:
        target: Nehrin ağzında yüzmek güvenli mi?
        english: Is it safe to swim at the river mouth?
        responses:
          - target: Hayır, akıntı var.
            meaning: No, there’s a current.
          - target: Oradan uzak durun.
            meaning: Keep away from there.
      pamucak-always-rough:
        target: Pamucak hep böyle dalgalı mı?
        english: Is Pamucak always this rough?
        responses:
          - target: Sabah daha sakin.
            meaning: It’s calmer in the morning.
          - target: Rüzgâra bağlı.
            meaning: It depends on the wind.
      where-kusadasi-minibus-pass:
        target: Kuşadası dolmuşu nereden geçer?
        english: Where does the Kuşadası minibus pass?
        responses:
          - target: Kavşaktan.
            meaning: At the junction.
          - target: Ana yola çıkın.
            meaning: Go up to the main road.
