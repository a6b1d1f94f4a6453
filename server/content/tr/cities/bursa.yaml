name: Bursa
countryCode: TR
position: [40.185, 29.061]
radiusKm: 20
venues:
  grand-mosque:
    name: Grand Mosque
    localName: Ulu Cami
    scenario: museum
    kind: Mosque
    position: [40.1839, 29.0619]
    note: Twenty domes cover an indoor fountain and giant calligraphy. Leave room for people washing.
    phrases:
      why-fountain-indoors:
        target: Şadırvan neden içeride?
        english: Why is the fountain indoors?
        responses:
          - target: Eskiden üstü açıktı.
            meaning: It was once open to the sky.
          - target: Bir efsanesi var.
            meaning: There’s a legend.
      why-twenty-domes:
        target: Neden yirmi kubbe var?
        english: Why twenty domes?
        responses:
          - target: Yirmi cami yerine.
            meaning: In place of twenty mosques.
          - target: Sultan söz vermiş.
            meaning: The sultan had made a vow.
      wheres-kaaba-cloth:
        target: Kâbe örtüsü nerede?
        english: Where’s the Kaaba cloth?
        responses:
          - target: Camın arkasında.
            meaning: Behind glass.
          - target: Ön duvara yakın.
            meaning: Near the front wall.
      those-planets-pulpit:
        target: Minberde gezegenler mi var?
        english: Are those planets on the pulpit?
        responses:
          - target: Öyle söylenir.
            meaning: So it’s said.
          - target: Yan yüzüne bakın.
            meaning: Look at its side.
  green-mosque:
    name: Green Mosque
    localName: Yeşil Cami
    scenario: museum
    kind: Mosque
    position: [40.1818, 29.0746]
    note: This early Ottoman mosque is famed for its tiles. Step out of your shoes at the marble door.
    phrases:
      may-approach-tiled-prayer:
        target: Çinili mihraba yaklaşabilir miyim?
        english: May I approach the tiled prayer niche?
        responses:
          - target: İpe kadar.
            meaning: As far as the rope.
          - target: Şimdi namaz var.
            meaning: There’s a prayer now.
      wheres-sultans-box:
        target: Sultanın locası nerede?
        english: Where’s the sultan’s box?
        responses:
          - target: Kapının üstünde.
            meaning: Above the door.
          - target: Dönüp yukarı bakın.
            meaning: Turn and look up.
      what-were-side-rooms:
        target: Yan odalar ne içindi?
        english: What were the side rooms for?
        responses:
          - target: Misafirler için.
            meaning: For guests.
          - target: Dervişler kalırdı.
            meaning: Dervishes stayed there.
      where-did-tile-makers:
        target: Çini ustaları nereden gelmiş?
        english: Where did the tile makers come from?
        responses:
          - target: Tebriz’den.
            meaning: From Tabriz.
          - target: İran tarafından.
            meaning: From Iran.
  green-tomb:
    name: Green Tomb
    localName: Yeşil Türbe
    scenario: museum
    kind: Mausoleum
    position: [40.1814, 29.0748]
    matchRadiusM: 40
    note: Mehmed I lies in this turquoise tomb. Remove your shoes and speak softly.
    phrases:
      which-sultan-lies-here:
        target: Burada hangi padişah yatıyor?
        english: Which sultan lies here?
        responses:
          - target: Çelebi Mehmet.
            meaning: Mehmed I.
          - target: Beşinci padişah.
            meaning: The fifth sultan.
      outer-tiles-original:
        target: Dış çiniler orijinal mi?
        english: Are the outer tiles original?
        responses:
          - target: Çoğu yenilendi.
            meaning: Most were replaced.
          - target: İçeridekiler eski.
            meaning: Those inside are old.
      whose-smaller-tombs:
        target: Küçük sandukalar kimin?
        english: Whose are the smaller tombs?
        responses:
          - target: Çocuklarının.
            meaning: His children’s.
          - target: İsimler yazıyor.
            meaning: The names are shown.
      walk-emir-sultan:
        target: Emir Sultan’a yürünür mü?
        english: Can you walk to Emir Sultan?
        responses:
          - target: On beş dakika sürer.
            meaning: It takes fifteen minutes.
          - target: Dolmuş da geçiyor.
            meaning: A minibus passes too.
  koza-han:
    name: Koza Han
    scenario: bazaar
    position: [40.1846, 29.0636]
    note: Silk has been traded in this han since 1491. Shops ring a courtyard of tea tables.
    phrases:
      scarf-pure-silk:
        target: Bu eşarp saf ipek mi?
        english: Is this scarf pure silk?
        responses:
          - target: Yüzde yüz.
            meaning: A hundred per cent.
          - target: Bu karışık.
            meaning: This one’s a blend.
      how-silk-washed:
        target: İpek nasıl yıkanır?
        english: How is the silk washed?
        responses:
          - target: Elde, soğuk suyla.
            meaning: By hand, in cold water.
          - target: Kuru temizleme.
            meaning: Dry-clean it.
      cocoons-still-sold:
        target: Hâlâ koza satılıyor mu?
        english: Are cocoons still sold?
        responses:
          - target: Sadece süs için.
            meaning: Only as ornaments.
          - target: O pazar bitti.
            meaning: That market has ended.
      whats-middle-courtyard:
        target: Avlunun ortasındaki ne?
        english: What’s in the middle of the courtyard?
        responses:
          - target: Küçük bir mescit.
            meaning: A small prayer room.
          - target: Altı şadırvan.
            meaning: There’s a fountain beneath.
  bursa-cable-car:
    name: Bursa Cable Car
    localName: Bursa Teleferik
    scenario: metro_bus
    kind: Cable car
    position: [40.1718, 29.0835]
    matchRadiusM: 120
    note: Cabins climb Uludağ from Teferrüç. Take a coat, and expect closures in wind.
    phrases:
      return-uludag:
        target: Uludağ’a gidiş dönüş lütfen.
        english: A return to Uludağ, please.
        responses:
          - target: Son inişi kaçırmayın.
            meaning: Don’t miss the last one down.
          - target: Lodos var, kapalıyız.
            meaning: We’re shut for the south wind.
      go-up-hotel-area:
        target: Oteller bölgesine kadar çıkıyor mu?
        english: Does it go up to the hotel area?
        responses:
          - target: Evet, son durak.
            meaning: Yes, the last stop.
          - target: Bugün Sarıalan’a kadar.
            meaning: Only to Sarıalan today.
      snow-up-top:
        target: Yukarıda kar var mı?
        english: Is there snow up top?
        responses:
          - target: Yarım metre.
            meaning: Half a metre.
          - target: Hepsi eridi.
            meaning: It has all melted.
      bring-skis-cabin:
        target: Kayakları kabine alabilir miyim?
        english: Can I bring skis in the cabin?
        responses:
          - target: Görevli yardım eder.
            meaning: The attendant will help.
          - target: Yukarıda kiralık da var.
            meaning: There’s hire up top too.
  cumalikizik:
    name: Cumalıkızık
    scenario: museum
    kind: Village
    position: [40.1755, 29.172]
    matchRadiusM: 300
    note: Ottoman houses line steep cobbled lanes. They are homes, so ask before looking in.
    phrases:
      wheres-very-narrow-djinn:
        target: Cin Aralığı nerede?
        english: Where’s the very narrow Djinn Alley?
        responses:
          - target: Yukarıda, tabela var.
            meaning: Uphill; there’s a sign.
          - target: İki evin arasında.
            meaning: Between two houses.
      serve-village-breakfast-garden:
        target: Bahçenizde köy kahvaltısı var mı?
        english: Do you serve village breakfast in your garden?
        responses:
          - target: Var, içeri buyurun.
            meaning: Yes, come in.
          - target: Sadece gözleme.
            meaning: Only gözleme.
      raspberry-jam-own:
        target: Ahududu reçeli sizin mi?
        english: Is the raspberry jam your own?
        responses:
          - target: Ben yaptım.
            meaning: I made it.
          - target: Komşu yapıyor.
            meaning: My neighbour makes it.
      how-old-house:
        target: Bu ev kaç yıllık?
        english: How old is this house?
        responses:
          - target: İki yüz vardır.
            meaning: A good two hundred years.
          - target: Dedemden kaldı.
            meaning: It was my grandfather’s.
  muradiye-complex:
    name: Muradiye Complex
    localName: Muradiye Külliyesi
    scenario: museum
    kind: Mausoleum
    position: [40.1908, 29.0462]
    matchRadiusM: 120
    note: Ottoman princes lie in a garden of domed tombs. Shoes come off at each door.
    phrases:
      which-prince-cems-tomb:
        target: Cem Sultan’ın türbesi hangisi?
        english: Which is Prince Cem’s tomb?
        responses:
          - target: İçi renkli olan.
            meaning: The one painted inside.
          - target: Biraz arkada.
            meaning: A little further back.
      why-dome-open:
        target: Bu kubbe neden açık?
        english: Why is this dome open?
        responses:
          - target: Yağmur girsin diye.
            meaning: To let the rain in.
          - target: Sultanın vasiyeti.
            meaning: It was the sultan’s last wish.
      prince-mustafa-here:
        target: Şehzade Mustafa burada mı?
        english: Is Prince Mustafa here?
        responses:
          - target: Evet, çinili türbede.
            meaning: Yes, in the tiled tomb.
          - target: Bahçenin ilerisinde.
            meaning: Further into the garden.
      how-many-tombs-garden:
        target: Bahçede kaç türbe var?
        english: How many tombs are in the garden?
        responses:
          - target: On iki kadar.
            meaning: About twelve.
          - target: Planda hepsi var.
            meaning: They’re all on the plan.
  tophane-park:
    name: Tophane Park
    localName: Tophane Parkı
    scenario: museum
    kind: Park
    position: [40.1868, 29.0574]
    matchRadiusM: 100
    note: The first two Ottoman rulers lie by a clock tower. The terrace overlooks the city.
    phrases:
      which-osman-gazis-tomb:
        target: Osman Gazi’nin türbesi hangisi?
        english: Which is Osman Gazi’s tomb?
        responses:
          - target: Girişte, soldaki.
            meaning: On the left as you enter.
          - target: Karşısı oğlunun.
            meaning: His son’s is opposite.
      when-costumed-guards-change:
        target: Alpler ne zaman nöbet değiştiriyor?
        english: When do the costumed guards change?
        responses:
          - target: Saat başı olur.
            meaning: On the hour.
          - target: Bugünlük bitti.
            meaning: It’s over for today.
      those-cannon-still-fired:
        target: Şu toplar hâlâ atılıyor mu?
        english: Are those cannon still fired?
        responses:
          - target: Ramazanda, iftarda.
            meaning: In Ramadan, at sunset.
          - target: Bugün atılmaz.
            meaning: Not today.
      citadel-gate-downhill:
        target: Saltanat Kapısı aşağıda mı?
        english: Is the citadel gate downhill?
        responses:
          - target: Evet, iki dakika.
            meaning: Yes, two minutes.
          - target: Surları izleyin.
            meaning: Follow the walls.
  kebapci-iskender:
    name: Kebapçı İskender
    scenario: restaurant
    position: [40.1828, 29.066]
    matchRadiusM: 60
    note: The small blue shop belongs to the family that named the dish. Queue outside, and wait for the
      butter before eating.
    phrases:
      portion-half-iskender:
        target: Bir buçuk İskender lütfen.
        english: A portion and a half of İskender, please.
        responses:
          - target: Yanına şıra?
            meaning: Grape must with it?
          - target: Hemen kesiliyor.
            meaning: It’s being carved now.
      pour-plenty-butter:
        target: Tereyağını bol dökün.
        english: Pour plenty of butter.
        responses:
          - target: Yeter deyin.
            meaning: Say when.
          - target: Dikkat, çok sıcak.
            meaning: Careful, it’s very hot.
      grape-must-alcoholic:
        target: Şıra alkollü mü?
        english: Is the grape must alcoholic?
        responses:
          - target: Hayır, üzüm suyu.
            meaning: No, it’s grape juice.
          - target: İsterseniz ayran var.
            meaning: There’s ayran if you prefer.
      blue-shops-queue:
        target: Mavi dükkânın sırası bu mu?
        english: Is this the blue shop’s queue?
        responses:
          - target: Evet, yirmi dakika.
            meaning: Yes, twenty minutes.
          - target: Sonu şurada.
            meaning: The end’s there.
  eski-kaplica:
    name: Eski Kaplıca
    scenario: hamam
    position: [40.202, 29.0235]
    matchRadiusM: 100
    note: Hot springs feed this fourteenth-century bath in Çekirge. Men and women have separate sections.
    phrases:
      how-hot-spring-water:
        target: Kaplıca suyu kaç derece?
        english: How hot is the spring water?
        responses:
          - target: Kırkın üstünde.
            meaning: Over forty degrees.
          - target: Yavaş girin.
            meaning: Get in slowly.
      how-long-should-stay:
        target: Termal havuzda ne kadar kalayım?
        english: How long should I stay in the hot pool?
        responses:
          - target: On dakikayı geçmeyin.
            meaning: No more than ten minutes.
          - target: Ara verip su için.
            meaning: Take breaks and drink water.
      come-without-staying-hotel:
        target: Otelde kalmadan girebilir miyim?
        english: Can I come without staying at the hotel?
        responses:
          - target: Evet, girişi ayrı.
            meaning: Yes, it has its own entrance.
          - target: Ücreti kasada.
            meaning: Pay at the till.
      these-columns-byzantine:
        target: Bu sütunlar Bizans’tan mı?
        english: Are these columns Byzantine?
        responses:
          - target: Evet, hamamdan eski.
            meaning: Yes, older than the bath.
          - target: Öyle biliniyor.
            meaning: So it’s believed.
  karagoz-museum:
    name: Karagöz Museum
    localName: Karagöz Müzesi
    scenario: museum
    position: [40.1985, 29.0335]
    note: This small museum celebrates Turkish shadow theatre. Shows are in Turkish but easy to enjoy.
    phrases:
      shadow-play-today:
        target: Bugün gölge oyunu var mı?
        english: Is there a shadow play today?
        responses:
          - target: On birde var.
            meaning: At eleven.
          - target: Sadece gruplara.
            meaning: Only for groups.
      which-karagoz-which-hacivat:
        target: Hangisi Karagöz, hangisi Hacivat?
        english: Which is Karagöz and which Hacivat?
        responses:
          - target: Sivri sakallı Hacivat.
            meaning: Hacivat has the pointed beard.
          - target: Yuvarlak sakallı Karagöz.
            meaning: Karagöz has the round beard.
      puppets-leather:
        target: Kuklalar deriden mi?
        english: Are the puppets leather?
        responses:
          - target: Evet, deve derisi.
            meaning: Yes, camel hide.
          - target: Bazıları dana.
            meaning: Some are calf.
      may-look-behind-screen:
        target: Perdenin arkasına bakabilir miyim?
        english: May I look behind the screen?
        responses:
          - target: Oyundan sonra.
            meaning: After the play.
          - target: Ustaya soralım.
            meaning: Let’s ask the puppeteer.
  irgandi-bridge:
    name: Irgandı Bridge
    localName: Irgandı Köprüsü
    scenario: bazaar
    position: [40.182, 29.071]
    matchRadiusM: 50
    note: Craft workshops line this fifteenth-century bridge. Ask before photographing the makers.
    phrases:
      bridge-workshops-open:
        target: Köprüdeki atölyeler açık mı?
        english: Are the bridge workshops open?
        responses:
          - target: Çoğu açık.
            meaning: Most are.
          - target: Öğleden sonra açılır.
            meaning: They open in the afternoon.
      may-watch-marbling-paper:
        target: Ebru yaparken izleyebilir miyim?
        english: May I watch you marbling paper?
        responses:
          - target: Gelin, başlıyorum.
            meaning: Come, I’m starting.
          - target: Yarın ders var.
            meaning: There’s a class tomorrow.
      box-real-mother-pearl:
        target: Bu kutu gerçek sedef mi?
        english: Is this box real mother-of-pearl?
        responses:
          - target: Evet, kendim yaptım.
            meaning: Yes, I made it.
          - target: Şunlar gerçek.
            meaning: Those ones are.
      where-see-bridges-arch:
        target: Köprünün kemeri nereden görünür?
        english: Where can I see the bridge’s arch?
        responses:
          - target: Diğer köprüden.
            meaning: From the next bridge.
          - target: Dere kenarından.
            meaning: From the stream bank.
