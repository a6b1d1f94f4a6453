name: Göreme
countryCode: TR
position: [38.6431, 34.8289]
radiusKm: 40
venues:
  goreme-open-air-museum:
    name: Göreme Open-Air Museum
    localName: Göreme Açık Hava Müzesi
    kind: Rock Churches
    scenario: museum
    position: [38.64, 34.8453]
    matchRadiusM: 300
    note: >-
      Painted churches are cut into this monastic valley. Wait your turn at the small doorways, and put your camera away where the guards
      ask. Keep your ticket for Tokalı Kilise, which is outside the gate and down the road.
    phrases:
      dark-church-separate-ticket:
        target: Karanlık Kilise için ayrı bilet gerekiyor mu?
        english: Is the Dark Church a separate ticket?
        responses:
          - target: Evet, kapısından alabilirsiniz.
            meaning: Yes, buy it at its door.
          - target: Gerekiyor ama görmeye değer.
            meaning: Yes, but it’s worth seeing.
      wheres-buckle-church:
        target: Tokalı Kilise nerede?
        english: Where’s the Buckle Church?
        responses:
          - target: Dışarıda, aşağıda.
            meaning: Outside, downhill.
          - target: Çıkıştan sonra, biletinizi atmayın.
            meaning: Past the exit; keep your ticket.
      which-snake-church:
        target: Yılanlı Kilise hangisi?
        english: Which is the Snake Church?
        responses:
          - target: Bir sonraki.
            meaning: The next one.
          - target: Önünde sıra olan.
            meaning: The one with the queue outside.
      where-did-monks-eat:
        isSmallTalk: true
        target: Keşişler nerede yemek yerdi?
        english: Where did the monks eat?
        responses:
          - target: Şu taş masada.
            meaning: At that stone table.
          - target: Yandaki mağarada.
            meaning: In the next cave.
  uchisar-castle:
    name: Uçhisar Castle
    localName: Uçhisar Kalesi
    kind: Castle
    scenario: outdoor_sight
    position: [38.6303, 34.8053]
    matchRadiusM: 130
    note: >-
      Tunnels and open steps climb this rock, which locals simply call “Kale”. Buy your ticket at the foot, and give way on the narrow
      stairs. The summit is windy, with steep drops, so hold on to hats and children.
    phrases:
      how-many-steps-up:
        answerInput: number
        target: Kayanın tepesine kaç basamak var?
        english: How many steps up the rock?
        responses:
          - target: Yüzden fazla.
            meaning: Over a hundred.
          - target: On dakikada çıkarsınız.
            meaning: You’ll be up in ten minutes.
      railings-top:
        target: Tepede korkuluk var mı?
        english: Are there railings on top?
        responses:
          - target: Her yerde yok.
            meaning: Not everywhere.
          - target: Pek yok, kenara yaklaşmayın.
            meaning: Not many; keep away from the edge.
      mountain-erciyes:
        isSmallTalk: true
        target: Şu dağ Erciyes mi?
        english: Is that mountain Erciyes?
        responses:
          - target: Evet, karlı olan.
            meaning: Yes, the snowy one.
          - target: O Hasan Dağı.
            meaning: That’s Mount Hasan.
      did-people-live-these:
        isSmallTalk: true
        target: Bu odalarda insanlar yaşamış mı?
        english: Did people live in these chambers?
        responses:
          - target: Evet, yüzyıllarca.
            meaning: Yes, for centuries.
          - target: Evet, bazıları da depoymuş.
            meaning: Yes, and some were storerooms.
  derinkuyu-underground-city:
    name: Derinkuyu Underground City
    localName: Derinkuyu Yeraltı Şehri
    kind: Underground City
    scenario: attraction
    position: [38.3735, 34.7348]
    matchRadiusM: 130
    note: >-
      Low tunnels descend many levels here. Skip it if confined spaces trouble you.
    phrases:
      tunnels-very-narrow:
        target: Tüneller çok dar mı?
        english: Are the tunnels very narrow?
        responses:
          - target: Evet, eğilmeniz lazım.
            meaning: Yes, you must stoop.
          - target: Aşağısı daha dar.
            meaning: It’s tighter lower down.
      how-many-levels-down:
        answerInput: number
        target: Kaç kat aşağı iniyoruz?
        english: How many levels down do we go?
        responses:
          - target: Sekiz kat.
            meaning: Eight.
          - target: Epey derin ama yarıda dönebilirsiniz.
            meaning: It’s quite deep, but you can turn back halfway.
      how-air-get-down:
        isSmallTalk: true
        target: Aşağıya hava nasıl geliyor?
        english: How does air get down there?
        responses:
          - target: Bacalardan.
            meaning: Through shafts.
          - target: Şu kuyudan.
            meaning: Through that well.
      round-stone-door:
        isSmallTalk: true
        target: Bu yuvarlak taş bir kapı mı?
        english: Is this round stone a door?
        responses:
          - target: Evet, içeriden kapanır.
            meaning: Yes, it shuts from inside.
          - target: Evet, düşman gelince kapatırlarmış.
            meaning: Yes, they shut it when enemies came.
  kaymakli-underground-city:
    name: Kaymaklı Underground City
    localName: Kaymaklı Yeraltı Şehri
    kind: Underground City
    scenario: attraction
    position: [38.4599, 34.7524]
    matchRadiusM: 130
    note: >-
      This warren is wider and shallower than Derinkuyu. Agree any guide’s fee first.
    phrases:
      guide-essential-underground:
        target: Yeraltı şehrini gezmek için rehber şart mı?
        english: Do I need a guide to visit the underground city?
        responses:
          - target: Şart değil.
            meaning: It’s not essential.
          - target: Rehberle daha iyi anlarsınız.
            meaning: You’ll understand more with one.
      blue-arrows-lead-out:
        target: Mavi oklar çıkışa mı gidiyor?
        english: Do the blue arrows lead out?
        responses:
          - target: Evet, kırmızılar aşağı iniyor.
            meaning: Yes; the red ones lead down.
          - target: Evet, mavileri takip edin.
            meaning: Yes, follow the blue ones.
      where-did-they-make:
        isSmallTalk: true
        target: Şarabı nerede yaparlardı?
        english: Where did they make wine?
        responses:
          - target: Şu çukurda.
            meaning: In that pit.
          - target: Bir alt katta.
            meaning: One level down.
      was-first-level-stable:
        isSmallTalk: true
        target: İlk kat ahır mıydı?
        english: Was the first level a stable?
        responses:
          - target: Evet, hayvanlar için.
            meaning: Yes, for animals.
          - target: Evet, bu bölüm ahırmış.
            meaning: Yes, this part was.
  zelve-open-air-museum:
    name: Zelve Open-Air Museum
    localName: Zelve Açık Hava Müzesi
    kind: Cave Village
    scenario: outdoor_sight
    position: [38.6686, 34.864]
    matchRadiusM: 350
    note: >-
      Villagers lived in these caves until the 1950s. Ask at the gate which of the three valleys are open, and whether the ticket also
      covers Paşabağ. Respect the rockfall barriers, however inviting a cave looks.
    phrases:
      all-three-valleys-open:
        target: Üç vadi de açık mı?
        english: Are all three valleys open?
        responses:
          - target: Evet, yol hepsinden geçer.
            meaning: Yes, the path takes in all.
          - target: Biri kapalı.
            meaning: One’s closed.
      wheres-rock-mosque:
        target: Kayaya oyulmuş cami nerede?
        english: Where’s the rock-cut mosque?
        responses:
          - target: Sağdaki vadide.
            meaning: In the right-hand valley.
          - target: Şu küçük minarenin olduğu yerde.
            meaning: Where that little minaret is.
      which-way-old-mill:
        target: Eski değirmen ne tarafta?
        english: Which way is the old mill?
        responses:
          - target: Soldan gidin.
            meaning: Go left.
          - target: Kilisenin yakınında.
            meaning: Near the church.
      why-did-villagers-move:
        isSmallTalk: true
        target: Köylüler neden taşındı?
        english: Why did the villagers move?
        responses:
          - target: Kayalar düşüyordu.
            meaning: Rocks were falling.
          - target: Burada yaşamak tehlikeli hale geldi.
            meaning: It became dangerous to live here.
  pasabag:
    name: Paşabağ
    englishName: Monks Valley
    kind: Fairy Chimneys
    scenario: outdoor_sight
    position: [38.6778, 34.8545]
    matchRadiusM: 300
    note: >-
      Capped fairy chimneys rise among vines. Stay on the paths, as the rock is soft.
    phrases:
      ticket-valid-zelve:
        target: Bu bilet Zelve’de geçer mi?
        english: Is this ticket valid at Zelve?
        responses:
          - target: Evet, aynı gün.
            meaning: Yes, the same day.
          - target: Gişeye sorun.
            meaning: Ask at the window.
      which-three-headed-chimney:
        target: Üç başlı peribacası hangisi?
        english: Which is the three-headed chimney?
        responses:
          - target: Ortadaki büyük olan.
            meaning: The big one in the middle.
          - target: Arkanıza bakın.
            meaning: Look behind you.
      climb-hermits-cell:
        target: Keşişin odasına çıkılır mı?
        english: Can you climb to the hermit’s cell?
        responses:
          - target: Tırmanmak yasak.
            meaning: Climbing’s forbidden.
          - target: Aşağıdan bakın.
            meaning: Look from below.
      how-did-these-caps:
        isSmallTalk: true
        target: Bu şapkalar nasıl oluşmuş?
        english: How did these caps form?
        responses:
          - target: Üstteki taş daha sert.
            meaning: The top rock is harder.
          - target: Yağmur ve rüzgâr aşındırmış.
            meaning: Rain and wind wore the rock away.
  goreme-bus-station:
    name: Göreme Bus Station
    localName: Göreme Otogarı
    scenario: metro_bus
    position: [38.6439, 34.8293]
    matchRadiusM: 100
    note: >-
      Coach offices and village minibuses share the centre. Check that your ticket says Göreme rather than Nevşehir.
    phrases:
      avanos-minibus-go-from:
        target: Avanos dolmuşu buradan mı kalkıyor?
        english: Does the Avanos minibus go from here?
        responses:
          - target: Evet, saat başı.
            meaning: Yes, on the hour.
          - target: Ana yoldan geçiyor.
            meaning: It passes on the main road.
      how-get-derinkuyu:
        target: Derinkuyu’ya nasıl giderim?
        english: How do I get to Derinkuyu?
        responses:
          - target: Önce Nevşehir’e gidin, oradan dolmuş var.
            meaning: Go to Nevşehir first; there’s a minibus from there.
          - target: Direkt araç yok.
            meaning: There’s no direct bus.
      balloons-fly-tomorrow:
        target: Yarın balonlar uçacak mı?
        english: Will the balloons fly tomorrow?
        responses:
          - target: Sabah belli olur.
            meaning: We’ll know in the morning.
          - target: Rüzgâr var, zor.
            meaning: It’s windy; unlikely.
      kayseri-shuttle-collect-from:
        target: Kayseri servisi otelden alır mı?
        english: Does the Kayseri shuttle collect from hotels?
        responses:
          - target: Alır, otelin adı ne?
            meaning: Yes; which hotel?
          - target: Alır ama bir gün önceden yer ayırtın.
            meaning: Yes, but book a day ahead.
  pigeon-valley:
    name: Pigeon Valley
    localName: Güvercinlik Vadisi
    kind: Valley
    scenario: outdoor_sight
    position: [38.6213, 34.8055]
    matchRadiusM: 400
    note: >-
      A footpath links Uçhisar and Göreme past carved dovecotes. Take water and keep back from cliff edges.
    phrases:
      where-goreme-path-start:
        target: Göreme patikası nereden başlıyor?
        english: Where does the Göreme path start?
        responses:
          - target: Şuradan aşağı.
            meaning: Down there.
          - target: Bugün yol çamurlu, inmeyin.
            meaning: It’s muddy today; don’t.
      wheres-tree-blue-beads:
        target: Nazar boncuklu ağaç nerede?
        english: Where’s the tree of blue beads?
        responses:
          - target: Seyir terasında.
            meaning: At the viewpoint.
          - target: Yolun kenarında.
            meaning: By the road.
      buy-feed-pigeons:
        target: Güvercinlere yem alabilir miyim?
        english: Can I buy feed for the pigeons?
        responses:
          - target: Bardakla satıyoruz.
            meaning: We sell it by the cup.
          - target: Yandaki tezgâhta.
            meaning: At the next stall.
      why-did-they-keep:
        isSmallTalk: true
        target: Neden güvercin beslerlerdi?
        english: Why did they keep pigeons?
        responses:
          - target: Gübresi için.
            meaning: For the manure.
          - target: Gübresini bağlarda kullanırlardı.
            meaning: They used the droppings on the vines.
  love-valley:
    name: Love Valley
    localName: Aşk Vadisi
    kind: Valley
    scenario: outdoor_sight
    position: [38.66, 34.82]
    matchRadiusM: 500
    note: >-
      Tall rock pillars stand below a dawn viewpoint, and the valley floor has a separate approach. Tell your driver “seyir tepesi” for the
      view or “vadinin içi” to walk. The swings belong to the cafés, so ask before posing on one.
    phrases:
      wheres-way-into-valley:
        target: Vadinin içine nereden inilir?
        english: Where’s the way into the valley?
        responses:
          - target: Aşağıdaki yoldan.
            meaning: From the lower road.
          - target: Buradan iniş yok.
            meaning: No way down here.
      when-balloons-pass-here:
        answerInput: time
        target: Balonlar buradan kaçta geçer?
        english: When do the balloons pass here?
        responses:
          - target: Gün doğarken.
            meaning: At sunrise.
          - target: Bugün uçuş yok.
            meaning: No flights today.
      photo-swing-charged:
        target: Salıncakta fotoğraf çekmek ücretli mi?
        english: Is there a charge for photos on the swing?
        responses:
          - target: Çay alana bedava.
            meaning: Free if you buy tea.
          - target: Evet, elli lira.
            meaning: Yes, fifty lira.
      path-reach-uchisar:
        target: Bu yol Uçhisar’a çıkar mı?
        english: Does this path reach Uçhisar?
        responses:
          - target: Evet, iki saatte.
            meaning: Yes, in two hours.
          - target: Çıkar ama sonu biraz dik.
            meaning: It does, but the end’s a bit steep.
  devrent-valley:
    name: Devrent Valley
    localName: Devrent Vadisi
    kind: Valley
    scenario: outdoor_sight
    position: [38.6718, 34.8853]
    matchRadiusM: 300
    note: >-
      The rocks beside this road resemble animals, and drivers also know it as “Hayal Vadisi”. Ask yours to wait, as little else passes.
      Watch for coaches as you cross to the camel rock, and do not climb its fence.
    phrases:
      walk-among-rocks:
        target: Kayaların arasında yürünür mü?
        english: Can you walk among the rocks?
        responses:
          - target: Yürünür ama patikadan ayrılmayın.
            meaning: You can, but keep to the path.
          - target: Yürünür ama zemin kaygan.
            meaning: You can, but the ground’s slippery.
      which-rock-camel:
        target: Deve şeklindeki kaya hangisi?
        english: Which rock is the camel?
        responses:
          - target: Yolun yanındaki.
            meaning: The one by the road.
          - target: Şuradaki, buradan daha iyi görünür.
            meaning: That one; you can see it better from here.
      urgup-minibus-stop-here:
        target: Ürgüp dolmuşu burada durur mu?
        english: Does the Ürgüp minibus stop here?
        responses:
          - target: El kaldırırsanız durur.
            meaning: It will if you put your hand up.
          - target: Seyrek geçer, taksi çağırın.
            meaning: Few pass; call a taxi.
      what-other-shapes:
        isSmallTalk: true
        target: Başka hangi şekiller var?
        english: What other shapes are there?
        responses:
          - target: Şuradaki kaya foka benziyor.
            meaning: That rock looks like a seal.
          - target: Hayal gücünüze bağlı.
            meaning: It’s up to your imagination.
  ortahisar-castle:
    name: Ortahisar Castle
    localName: Ortahisar Kalesi
    kind: Castle
    scenario: outdoor_sight
    position: [38.6203, 34.8645]
    note: >-
      A hollowed crag towers over a quiet village. Ask at the ticket booth how high you may go, as the top is sometimes shut. The metal
      steps are steep and narrow, so keep both hands free and let people down first.
    phrases:
      top-castle-open:
        target: Kalenin tepesi açık mı?
        english: Is the top of the castle open?
        responses:
          - target: Sadece terasa kadar.
            meaning: Only as far as the terrace.
          - target: Rüzgâr yoksa açık.
            meaning: It is if there’s no wind.
      iron-steps-all-right:
        target: Demir merdiven çocuklara uygun mu?
        english: Are the iron steps all right for children?
        responses:
          - target: Küçükler için zor.
            meaning: Hard for little ones.
          - target: Uygun ama ellerini bırakmayın.
            meaning: Yes, but keep hold of their hands.
      where-lemon-storage-caves:
        target: Limon depoları nerede?
        english: Where are the lemon storage caves?
        responses:
          - target: Köyün girişinde.
            meaning: At the edge of the village.
          - target: Hepsi yer altında.
            meaning: They’re all underground.
      wheres-best-view-castle:
        target: Kale en iyi nereden görünür?
        english: Where’s the best view of the castle?
        responses:
          - target: Karşı tepeden.
            meaning: From the hill opposite.
          - target: Çay bahçesinden.
            meaning: From the tea garden.
  guray-museum:
    name: Güray Museum
    localName: Güray Müze
    scenario: museum
    position: [38.7104, 34.8349]
    matchRadiusM: 130
    note: >-
      This ceramics museum is carved underground in Avanos, and the visit ends in workshops and a showroom. Watching the potters carries no
      duty to buy. To try the “çark”, the wheel, speak up during the demonstration.
    phrases:
      try-making-pot:
        target: Çömlek yapmayı deneyebilir miyim?
        english: Can I try making a pot?
        responses:
          - target: Önlüğü giyin.
            meaning: Put on the apron.
          - target: Tabii, bu gruptan sonra.
            meaning: Sure, after this group.
      clay-come-from-river:
        isSmallTalk: true
        target: Çamur nehirden mi geliyor?
        english: Does the clay come from the river?
        responses:
          - target: Kırmızısı Kızılırmak’tan geliyor.
            meaning: The red clay comes from the Kızılırmak.
          - target: Hepsi değil, beyazı dağdan.
            meaning: Not all of it; the white’s from the hills.
      whats-ring-shaped-jug:
        isSmallTalk: true
        target: Ortası delik testi ne için?
        english: What’s the ring-shaped jug for?
        responses:
          - target: Şarap için.
            meaning: For wine.
          - target: Hitit tarzı şarap testisi.
            meaning: It’s a Hittite-style wine jug.
      how-deep-museum:
        isSmallTalk: true
        target: Müze ne kadar derinde?
        english: How deep is the museum?
        responses:
          - target: Yirmi metre kadar.
            meaning: About twenty metres.
          - target: Epey derinde, aşağısı serindir.
            meaning: Quite deep; it’s cool down there.
  dibek:
    name: Dibek
    scenario: restaurant
    position: [38.6428, 34.8289]
    matchRadiusM: 50
    note: >-
      You sit on floor cushions in an old stone house. Order the pottery kebab hours ahead.
    phrases:
      order-pottery-kebab-tonight:
        target: Akşama testi kebabı ayırtabilir miyim?
        english: Can I order pottery kebab for tonight?
        responses:
          - target: Kuzu mu, tavuk mu?
            meaning: Lamb or chicken?
          - target: Bugün için geç kaldınız.
            meaning: It’s too late for today.
      may-break-pot:
        target: Testiyi ben kırabilir miyim?
        english: May I break the pot?
        responses:
          - target: Tabii, tam buraya vurun.
            meaning: Of course; hit it right here.
          - target: Çok sıcak, ben yapayım.
            meaning: It’s very hot; let me.
      sit-floor-table:
        target: Yer sofrasında mı oturuyoruz?
        english: Do we sit at a floor table?
        responses:
          - target: Evet, minderde.
            meaning: Yes, on cushions.
          - target: Evet ama isterseniz normal masa da var.
            meaning: Yes, but there are ordinary tables if you prefer.
      homemade-dumplings:
        target: Ev yapımı mantı alayım.
        english: I’ll have the homemade dumplings.
        responses:
          - target: Sarımsaklı mı?
            meaning: With garlic?
          - target: Üstüne yoğurt olsun mu?
            meaning: With yoghurt on top?
  museum-hotel:
    name: Museum Hotel
    scenario: hotel
    position: [38.6333, 34.8068]
    note: >-
      Antiques furnish these restored caves in Uçhisar. There are many steps, so mention mobility needs.
    phrases:
      when-balloon-firm-collect:
        answerInput: time
        target: Balon firması bizi kaçta alacak?
        english: When will the balloon firm collect us?
        responses:
          - target: Beşte lobide olun.
            meaning: Be in the lobby at five.
          - target: Akşam haber verecekler.
            meaning: They’ll confirm tonight.
      room-real-cave:
        target: Odam gerçek bir mağara odası mı?
        english: Is my room a real cave?
        responses:
          - target: Evet, kayaya oyulmuş.
            meaning: Yes, cut into the rock.
          - target: Sizinki taş oda.
            meaning: Yours is stone-built.
      balloons-visible-from-pool:
        target: Balonlar havuzdan görünür mü?
        english: Are the balloons visible from the pool?
        responses:
          - target: Evet, tam karşıdan kalkıyorlar.
            meaning: Yes, they take off right opposite.
          - target: Hava uygunsa görürsünüz.
            meaning: You’ll see them, weather permitting.
      antiques-room-real:
        isSmallTalk: true
        target: Odadaki antikalar gerçek mi?
        english: Are the antiques in the room real?
        responses:
          - target: Evet, hepsi müzeye kayıtlı.
            meaning: Yes, they’re all registered with the museum.
          - target: Evet, lütfen dikkat edin.
            meaning: Yes, please take care.
  nevsehir-kapadokya-airport:
    name: Nevşehir Kapadokya Airport
    localName: Nevşehir Kapadokya Havalimanı
    scenario: airport
    position: [38.7719, 34.5345]
    matchRadiusM: 1200
    note: >-
      This small airport is about forty minutes from Göreme. Book a shuttle through your hotel.
    phrases:
      which-goreme-shuttle:
        target: Göreme servisi hangisi?
        english: Which is the Göreme shuttle?
        responses:
          - target: Adınız listede mi?
            meaning: Is your name on the list?
          - target: Şu beyaz minibüs.
            meaning: That white minibus.
      whats-taxi-urgup:
        answerInput: price
        target: Ürgüp’e taksi ne tutar?
        english: What’s a taxi to Ürgüp?
        responses:
          - target: Fiyatlar tabelada.
            meaning: Fares are on the board.
          - target: Epey tutar, servis daha ucuz.
            meaning: Quite a lot; the shuttle’s cheaper.
      carry-pottery-cabin:
        target: Çömleği kabinde taşıyabilir miyim?
        english: Can I carry pottery in the cabin?
        responses:
          - target: Küçükse olur.
            meaning: If it’s small.
          - target: Kutuyu göreyim.
            meaning: Let me see the box.
      another-flight-from-kayseri:
        target: Kayseri’den kalkan başka uçak var mı?
        english: Is there another flight from Kayseri?
        responses:
          - target: Akşam bir tane var.
            meaning: There’s one this evening.
          - target: Var ama yol uzun.
            meaning: Yes, but it’s a long drive.
