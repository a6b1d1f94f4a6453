name: Selçuk
countryCode: TR
position: [37.95, 27.369]
radiusKm: 15
venues:
  ephesus:
    name: Ephesus
    localName: Efes Antik Kenti
    kind: Ancient City
    scenario: outdoor_sight
    position: [37.9395, 27.341]
    matchRadiusM: 600
    note: >-
      Ask for “Efes”. The ruins run downhill, so have a taxi leave you at the “üst kapı”, the upper gate, and walk out by the lower one. Ask
      about the Terrace Houses as you buy your ticket, and tread carefully on the polished marble.
    phrases:
      terrace-houses-extra:
        target: Yamaç Evler için ayrı bilet gerekiyor mu?
        english: Do the Terrace Houses need a separate ticket?
        responses:
          - target: Evet, oranın bileti ayrı.
            meaning: Yes, they have their own ticket.
          - target: Sizin biletinize dahil.
            meaning: Yours includes them.
      which-way-library-celsus:
        target: Celsus Kütüphanesi ne tarafta?
        english: Which way is the Library of Celsus?
        responses:
          - target: Caddenin sonunda.
            meaning: At the end of the street.
          - target: Tiyatrodan sonra.
            meaning: Past the theatre.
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
    kind: Shrine
    scenario: place_of_worship
    position: [37.9116, 27.334]
    matchRadiusM: 200
    note: >-
      Christians and Muslims both visit this hillside chapel, known as “Meryem Ana”. Cover your shoulders, keep silent and take no photos
      inside. If you come by taxi, agree a fare that includes the wait.
    phrases:
      find-taxi-back-down:
        target: Dönüşte burada taksi bulunur mu?
        english: Can I find a taxi here for the way back?
        responses:
          - target: Zor, şoför beklesin.
            meaning: Unlikely; have your driver wait.
          - target: Telefonla çağırırız.
            meaning: We’ll phone for one.
      wheres-wishing-wall:
        target: Dilek duvarı nerede?
        english: Where’s the wishing wall?
        responses:
          - target: Çeşmelerin yanında.
            meaning: By the fountains.
          - target: Çıkınca aşağıda.
            meaning: Down below as you come out.
      may-take-holy-water:
        target: Kutsal sudan biraz alabilir miyim?
        english: May I take some holy water?
        responses:
          - target: Şişeniz var mı?
            meaning: Have you a bottle?
          - target: Tabii, çeşmeler aşağıda.
            meaning: Of course; the fountains are below.
      did-mary-live-here:
        isSmallTalk: true
        target: Meryem Ana burada mı yaşadı?
        english: Did Mary live here?
        responses:
          - target: Öyle inanılıyor.
            meaning: So it’s believed.
          - target: Son yıllarını burada geçirdiği söylenir.
            meaning: She’s said to have spent her last years here.
  ephesus-museum:
    name: Ephesus Museum
    localName: Efes Müzesi
    scenario: museum
    position: [37.9489, 27.3677]
    note: >-
      The finds from Ephesus are shown in town, so say “Efes Müzesi, Selçuk’ta” or a driver may head for the ruins. Ask whether your site
      ticket includes it. Stay to the end of the route for the Artemis statues.
    phrases:
      site-ticket-valid:
        target: Efes antik kenti bileti burada geçiyor mu?
        english: Is the Ephesus site ticket valid here?
        responses:
          - target: Hayır, müzenin bileti ayrı.
            meaning: No, the museum has its own ticket.
          - target: Kombine biletse geçiyor.
            meaning: It is if it’s a combined ticket.
      where-artemis-statues:
        target: Artemis heykelleri nerede?
        english: Where are the Artemis statues?
        responses:
          - target: Çıkışa yakın.
            meaning: Near the exit.
          - target: Artemis salonunda.
            meaning: In the Artemis hall.
      which-finds-from-terrace:
        target: Yamaç Evler’den çıkan eserler hangileri?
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
          - target: Şu vitrindeki küçük heykel.
            meaning: It’s the small statue in that case.
          - target: Geçtiniz, önceki salonda.
            meaning: You’ve passed it; it’s in the previous hall.
      whose-giant-head:
        isSmallTalk: true
        target: Bu dev baş kimin?
        english: Whose is this giant head?
        responses:
          - target: Bir Roma imparatorunun.
            meaning: A Roman emperor’s.
          - target: Bir imparatorun, kolu da yanında.
            meaning: An emperor’s; his arm is beside it.
  temple-of-artemis:
    name: Temple of Artemis
    localName: Artemis Tapınağı
    kind: Ancient Site
    scenario: outdoor_sight
    position: [37.9497, 27.3639]
    matchRadiusM: 150
    note: >-
      One re-erected column marks a Wonder of the World, a short walk from town. Turn down any “ancient” coins with a firm “İstemiyorum”, as
      they are fake or illegal. The ground floods in winter, so keep to the path.
    phrases:
      walk-to-column:
        target: Sütunun yanına kadar gidebilir miyim?
        english: Can I go right up to the column?
        responses:
          - target: Patikadan gidebilirsiniz.
            meaning: You can by the path.
          - target: Orayı su bastı, buradan bakın.
            meaning: It’s flooded there; look from here.
      dont-want-old-coins:
        target: Sağ olun, eski para istemiyorum.
        english: No thanks, I don’t want old coins.
        responses:
          - target: Kitap ister misiniz?
            meaning: Would you like a book?
          - target: Peki, iyi gezmeler.
            meaning: OK, enjoy your visit.
      column-all-thats-left:
        isSmallTalk: true
        target: Tapınaktan sadece bu sütun mu kaldı?
        english: Is this column all that’s left?
        responses:
          - target: Bir de temelleri duruyor.
            meaning: The foundations remain too.
          - target: Evet, bazı parçaları Londra’da.
            meaning: Yes, some pieces are in London.
      storks-nest-top:
        isSmallTalk: true
        target: Sütunun tepesindeki, leylek yuvası mı?
        english: Is that a stork’s nest on top of the column?
        responses:
          - target: Evet, her yıl gelirler.
            meaning: Yes, they come yearly.
          - target: Evet ama şu an boş.
            meaning: Yes, but it’s empty now.
      how-many-columns-were:
        isSmallTalk: true
        target: Eskiden kaç sütun vardı?
        english: How many columns were there?
        responses:
          - target: Yüz yirmi yedi.
            meaning: A hundred and twenty-seven.
          - target: Yüzden fazlaymış.
            meaning: More than a hundred, they say.
  basilica-of-st-john:
    name: Basilica of St John
    localName: Aziz Yuhanna Bazilikası
    kind: Basilica
    scenario: outdoor_sight
    position: [37.9525, 27.3679]
    matchRadiusM: 120
    note: >-
      Justinian raised this church over the apostle’s reputed grave, and locals call it “Sen Jan”. Pilgrims pray at the marble platform, so
      do not step onto it. Keep your ticket, as the path continues to the castle.
    phrases:
      ticket-cover-castle:
        target: Bu biletle kaleye çıkılır mı?
        english: Does this ticket cover the castle?
        responses:
          - target: Evet, kaleye arka taraftan çıkılıyor.
            meaning: Yes, the way up to the castle is at the back.
          - target: Kale erken kapanıyor.
            meaning: The castle shuts early.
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
          - target: Var, camekânın içinde.
            meaning: Yes, in a glass case.
          - target: Panoda çizimi var.
            meaning: There’s a drawing on the board.
  ayasuluk-castle:
    name: Ayasuluk Castle
    localName: Ayasuluk Kalesi
    kind: Castle
    scenario: outdoor_sight
    position: [37.9556, 27.3681]
    matchRadiusM: 130
    note: >-
      Byzantine and Turkish walls crown Selçuk. There is no street entrance: go in through the basilica grounds and ask “Kale açık mı?” as
      you buy that ticket. Stay on the marked path past the excavations.
    phrases:
      way-back-through-basilica:
        target: Dönüş yine bazilikadan mı?
        english: Is the way back through the basilica?
        responses:
          - target: Evet, tek kapı var.
            meaning: Yes, there’s one gate.
          - target: Evet, aynı yoldan ineceksiniz.
            meaning: Yes, you go down the same way.
      castles-little-mosque-open:
        target: Kaledeki küçük cami açık mı?
        english: Is the castle’s little mosque open?
        responses:
          - target: Açık, içine bakabilirsiniz.
            meaning: Yes, you can look inside.
          - target: Kapısı kilitli.
            meaning: The door’s locked.
      did-sea-once-reach:
        isSmallTalk: true
        target: Deniz eskiden buraya kadar geliyor muydu?
        english: Did the sea once reach here?
        responses:
          - target: Evet, ova denizdi.
            meaning: Yes, the plain was sea.
          - target: Evet, sonra nehir zamanla doldurmuş.
            meaning: Yes, then the river gradually silted it up.
      was-first-ephesus-hill:
        isSmallTalk: true
        target: İlk Efes bu tepede miydi?
        english: Was the first Ephesus on this hill?
        responses:
          - target: Kazılar öyle gösteriyor.
            meaning: The digs suggest so.
          - target: Evet, çok eskiden.
            meaning: Yes, very long ago.
  sirince:
    name: Şirince
    kind: Village
    scenario: bazaar
    position: [37.9425, 27.4325]
    matchRadiusM: 350
    note: >-
      This hill village sells fruit wines and olive oil. Tastings are usual, and the cobbles are steep.
    phrases:
      may-taste-mulberry-wine:
        target: Karadut şarabını tadabilir miyim?
        english: May I taste the mulberry wine?
        responses:
          - target: Buyurun, biraz tatlı.
            meaning: Here; it’s rather sweet.
          - target: Tabii, nar şarabı da var.
            meaning: Of course; there’s pomegranate wine too.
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
          - target: Evet, defnelisi de var.
            meaning: Yes, and there’s a laurel one too.
      whens-last-minibus-selcuk:
        answerInput: time
        target: Selçuk’a son dolmuş kaçta?
        english: When’s the last minibus to Selçuk?
        responses:
          - target: Yedide, köyün girişinden kalkıyor.
            meaning: At seven, from the entrance to the village.
          - target: Kışın daha erken.
            meaning: Earlier in winter.
  selcuk-station:
    name: Selçuk Station
    localName: Selçuk Garı
    scenario: train_station
    position: [37.9511, 27.373]
    matchRadiusM: 100
    note: >-
      Regional and suburban trains stop beside the aqueduct, and use different tickets. Buy at the window for the airport or Denizli on the
      regional train; “İZBAN” takes a travel card. Be on the platform early, as stops are brief.
    phrases:
      which-trains-quicker-airport:
        target: Havalimanına hangi tren daha hızlı?
        english: Which train’s quicker to the airport?
        responses:
          - target: Bölgesel tren.
            meaning: The regional one.
          - target: Bölgesel trene binin, öbürü aktarmalı.
            meaning: Take the regional train; the other needs a change.
      pamukkale-get-off-denizli:
        target: Pamukkale için Denizli’de mi ineyim?
        english: For Pamukkale, do I get off at Denizli?
        responses:
          - target: Evet, yol üç saat sürüyor.
            meaning: Yes, the journey takes three hours.
          - target: Evet, oradan minibüse binin.
            meaning: Yes, then take a minibus from there.
      ephesus-minibus-near-station:
        target: Efes dolmuşlarının durağı gara yakın mı?
        english: Is the Ephesus minibus stop near the station?
        responses:
          - target: Otogardan kalkar.
            meaning: It goes from the bus station.
          - target: Yakın, yürüyerek beş dakika.
            meaning: Yes, five minutes on foot.
      what-arches-outside:
        isSmallTalk: true
        target: Garın önündeki kemerler ne?
        english: What are the arches outside?
        responses:
          - target: Bizans su kemeri.
            meaning: A Byzantine aqueduct.
          - target: Eski su yolu, üstünde leylekler yaşar.
            meaning: An old aqueduct; storks live on top.
  pamucak-beach:
    name: Pamucak Beach
    localName: Pamucak Plajı
    scenario: beach
    position: [37.943, 27.275]
    matchRadiusM: 600
    note: >-
      This wide sandy beach is the nearest to Ephesus. Ask the minibus driver for “halk plajı”, the public part, and when the last one
      returns. Swim in the morning before the wind rises, well away from the river mouth.
    phrases:
      ride-horses-sand:
        target: Kumsalda ata binilir mi?
        english: Can you ride horses on the sand?
        responses:
          - target: Gün batımında tur var.
            meaning: There’s a sunset ride.
          - target: At çiftliğine sorun.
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
