name: Bursa
countryCode: TR
position: [40.185, 29.061]
radiusKm: 20
venues:
  grand-mosque:
    name: Grand Mosque
    localName: Ulu Cami
    kind: Mosque
    scenario: place_of_worship
    position: [40.1839, 29.0619]
    note: >-
      Twenty domes cover an indoor fountain and giant calligraphy; ask for “Ulu Cami”. Men wash for prayer at the fountain, so leave its
      stools free and do not photograph them. Walk behind anyone who is praying.
    phrases:
      visitors-door:
        target: Ziyaretçiler hangi kapıdan giriyor?
        english: Which door do visitors use?
        responses:
          - target: Buradan girebilirsiniz, ayakkabılar rafa.
            meaning: You can come in here; shoes go on the rack.
          - target: Şimdi namaz var, biraz bekleyin.
            meaning: There’s a prayer now; wait a little.
      wheres-kaaba-cloth:
        target: Kâbe örtüsü nerede?
        english: Where’s the Kaaba cloth?
        responses:
          - target: Camın arkasında.
            meaning: Behind glass.
          - target: Ön duvara yakın.
            meaning: Near the front wall.
      why-fountain-indoors:
        isSmallTalk: true
        target: Şadırvan neden içeride?
        english: Why is the fountain indoors?
        responses:
          - target: Eskiden üstü açıktı.
            meaning: It was once open to the sky.
          - target: Bir efsanesi var.
            meaning: There’s a legend.
      why-twenty-domes:
        isSmallTalk: true
        target: Neden yirmi kubbe var?
        english: Why twenty domes?
        responses:
          - target: Yirmi cami yerine yapılmış.
            meaning: It was built in place of twenty mosques.
          - target: Padişah yirmi cami adamış.
            meaning: The sultan had vowed to build twenty mosques.
      those-planets-pulpit:
        isSmallTalk: true
        target: Minberdeki şekiller gezegen mi?
        english: Are the shapes on the pulpit planets?
        responses:
          - target: Öyle söylenir.
            meaning: So it’s said.
          - target: Evet, yan yüzünde görebilirsiniz.
            meaning: Yes, you can see them on its side.
  green-mosque:
    name: Green Mosque
    localName: Yeşil Cami
    kind: Mosque
    scenario: place_of_worship
    position: [40.1818, 29.0746]
    note: >-
      This early Ottoman mosque is famed for its tiles, and “Yeşil” is all a taxi driver needs. Step out of your shoes at the marble door.
      Wait for anyone praying to finish before you approach the tiled niche.
    phrases:
      may-approach-tiled-prayer:
        target: Çinili mihraba yaklaşabilir miyim?
        english: May I approach the tiled prayer niche?
        responses:
          - target: Şeride kadar gidebilirsiniz.
            meaning: You can go as far as the rope.
          - target: Şimdi namaz var.
            meaning: There’s a prayer now.
      wheres-sultans-box:
        target: Hünkâr mahfili nerede?
        english: Where’s the sultan’s box?
        responses:
          - target: Kapının üstünde.
            meaning: Above the door.
          - target: Dönüp yukarı bakın.
            meaning: Turn and look up.
      what-were-side-rooms:
        isSmallTalk: true
        target: Yan odalar ne için kullanılırdı?
        english: What were the side rooms for?
        responses:
          - target: Misafirler için.
            meaning: For guests.
          - target: Dervişler kalırdı.
            meaning: Dervishes stayed there.
      where-did-tile-makers:
        isSmallTalk: true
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
    kind: Mausoleum
    scenario: place_of_worship
    position: [40.1814, 29.0748]
    matchRadiusM: 40
    note: >-
      Mehmed I lies in this turquoise tomb. Remove your shoes and speak softly.
    phrases:
      door-open-to-visitors:
        target: Türbenin içine girebilir miyim?
        english: May I go inside the tomb?
        responses:
          - target: Buyurun, ayakkabılarınızı kapıda çıkarın.
            meaning: Go in; take off your shoes at the door.
          - target: Şu an kapalı, dışını gezebilirsiniz.
            meaning: It’s closed just now; you can look round the outside.
      walk-emir-sultan:
        target: Emir Sultan’a yürünür mü?
        english: Can you walk to Emir Sultan?
        responses:
          - target: On beş dakika sürer.
            meaning: It takes fifteen minutes.
          - target: Yürünür ama dolmuş da var.
            meaning: You can, but there’s a minibus too.
      which-sultan-lies-here:
        isSmallTalk: true
        target: Burada hangi padişah yatıyor?
        english: Which sultan lies here?
        responses:
          - target: Çelebi Mehmet.
            meaning: Mehmed I.
          - target: Beşinci padişah.
            meaning: The fifth sultan.
      outer-tiles-original:
        isSmallTalk: true
        target: Dışarıdaki çiniler orijinal mi?
        english: Are the outer tiles original?
        responses:
          - target: Çoğu yenilendi.
            meaning: Most were replaced.
          - target: Hayır ama içeridekiler orijinal.
            meaning: No, but those inside are.
      whose-smaller-tombs:
        isSmallTalk: true
        target: Küçük sandukalar kimin?
        english: Whose are the smaller tombs?
        responses:
          - target: Çocuklarının.
            meaning: His children’s.
          - target: İsimleri önlerinde yazıyor.
            meaning: Their names are written in front.
  koza-han:
    name: Koza Han
    englishName: Silk Bazaar
    scenario: bazaar
    position: [40.1846, 29.0636]
    note: >-
      Silk has been traded in this han since 1491. Browse the upper gallery, asking “Saf ipek mi?” because blends hang beside pure silk.
      Each group of courtyard tables has its own tea maker, who will come once you sit.
    phrases:
      scarf-pure-silk:
        target: Bu eşarp saf ipek mi?
        english: Is this scarf pure silk?
        responses:
          - target: Yüzde yüz.
            meaning: A hundred per cent.
          - target: Hayır, bu ipek karışımı.
            meaning: No, this one’s a silk blend.
      how-silk-washed:
        target: İpek nasıl yıkanır?
        english: How is the silk washed?
        responses:
          - target: Elde, soğuk suyla.
            meaning: By hand, in cold water.
          - target: Kuru temizlemeye verin.
            meaning: Dry-clean it.
      cocoons-still-sold:
        isSmallTalk: true
        target: Hâlâ koza satılıyor mu?
        english: Are cocoons still sold?
        responses:
          - target: Sadece süs için.
            meaning: Only as ornaments.
          - target: Koza pazarı artık kurulmuyor.
            meaning: The cocoon market is no longer held.
      whats-middle-courtyard:
        isSmallTalk: true
        target: Avlunun ortasındaki ne?
        english: What’s in the middle of the courtyard?
        responses:
          - target: Küçük bir mescit.
            meaning: A small prayer room.
          - target: Mescit, altında da şadırvan var.
            meaning: A prayer room, with a fountain beneath.
  bursa-cable-car:
    name: Bursa Cable Car
    localName: Bursa Teleferik
    kind: Cable Car
    scenario: boat_cable_car
    position: [40.1718, 29.0835]
    matchRadiusM: 120
    note: >-
      Cabins climb Uludağ from Teferrüç. Take a coat, and expect closures in wind.
    phrases:
      return-uludag:
        target: Uludağ’a gidiş dönüş lütfen.
        english: A return to Uludağ, please.
        responses:
          - target: Son inişi kaçırmayın.
            meaning: Don’t miss the last one down.
          - target: Lodos var, kapalıyız.
            meaning: We’re closed because of the south-westerly wind.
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
          - target: Tabii, görevli yardım eder.
            meaning: Of course; the attendant will help.
          - target: Alabilirsiniz, yukarıda kiralık da var.
            meaning: You can, and there’s ski hire at the top too.
  cumalikizik:
    name: Cumalıkızık
    kind: Village
    scenario: outdoor_sight
    position: [40.1755, 29.172]
    matchRadiusM: 300
    note: >-
      Ottoman houses line steep cobbled lanes. They are homes, so ask before looking in.
    phrases:
      serve-village-breakfast-garden:
        target: Bahçenizde köy kahvaltısı var mı?
        english: Do you serve a village breakfast in your garden?
        responses:
          - target: Var, içeri buyurun.
            meaning: Yes, come in.
          - target: Sadece gözleme.
            meaning: Only gözleme.
      wheres-very-narrow-djinn:
        target: Cin Aralığı nerede?
        english: Where’s the very narrow Djinn Alley?
        responses:
          - target: Yukarıda, tabela var.
            meaning: Uphill; there’s a sign.
          - target: İki evin arasında.
            meaning: Between two houses.
      raspberry-jam-own:
        target: Ahududu reçelini kendiniz mi yapıyorsunuz?
        english: Do you make the raspberry jam yourself?
        responses:
          - target: Ben yaptım.
            meaning: I made it.
          - target: Komşu yapıyor.
            meaning: My neighbour makes it.
      how-old-house:
        isSmallTalk: true
        target: Bu ev kaç yıllık?
        english: How old is this house?
        responses:
          - target: İki yüz yıllık vardır.
            meaning: A good two hundred years.
          - target: Çok eski, dedemin dedesinden kalma.
            meaning: Very old; it was my great-great-grandfather’s.
  muradiye-complex:
    name: Muradiye Complex
    localName: Muradiye Külliyesi
    kind: Mausoleum
    scenario: place_of_worship
    position: [40.1908, 29.0462]
    matchRadiusM: 120
    note: >-
      Ottoman princes lie in a garden of domed tombs. Shoes come off at each door, so wear a pair that slips on. If a “türbe” is shut, ask
      the attendant rather than trying the door, and keep silent while others pray.
    phrases:
      which-tombs-open:
        target: Hangi türbelerin içine girilebiliyor?
        english: Which tombs can you go inside?
        responses:
          - target: Kapısı açık olanlara girebilirsiniz.
            meaning: You can enter those whose doors are open.
          - target: Hepsine, yalnız ayakkabıyla girmeyin.
            meaning: All of them, but not in shoes.
      which-prince-cems-tomb:
        target: Cem Sultan’ın türbesi hangisi?
        english: Which is Prince Cem’s tomb?
        responses:
          - target: İçi renkli olan.
            meaning: The one painted inside.
          - target: Biraz arkada.
            meaning: A little further back.
      why-dome-open:
        isSmallTalk: true
        target: Bu kubbe neden açık?
        english: Why is this dome open?
        responses:
          - target: Yağmur girsin diye.
            meaning: To let the rain in.
          - target: Sultanın vasiyeti.
            meaning: It was the sultan’s last wish.
      prince-mustafa-here:
        isSmallTalk: true
        target: Şehzade Mustafa burada mı yatıyor?
        english: Is Prince Mustafa buried here?
        responses:
          - target: Evet, çinili türbede.
            meaning: Yes, in the tiled tomb.
          - target: Evet, türbesi biraz ileride.
            meaning: Yes, his tomb is a little further on.
      how-many-tombs-garden:
        isSmallTalk: true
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
    kind: Park
    scenario: outdoor_sight
    position: [40.1868, 29.0574]
    matchRadiusM: 100
    note: >-
      The first two Ottoman rulers lie here by a clock tower. People come to pray at the tombs, so remove your shoes and dress as for a
      mosque. Stand aside for the costumed guards, then take tea on the terrace behind.
    phrases:
      which-osman-gazis-tomb:
        target: Osman Gazi’nin türbesi hangisi?
        english: Which is Osman Gazi’s tomb?
        responses:
          - target: Girişte, soldaki.
            meaning: On the left as you enter.
          - target: Şuradaki, karşısındaki de oğlunun.
            meaning: That one; the one opposite is his son’s.
      when-costumed-guards-change:
        answerInput: time
        target: Alpler ne zaman nöbet değiştiriyor?
        english: When do the costumed guards change?
        responses:
          - target: Her saat başı.
            meaning: On the hour.
          - target: Bugünlük bitti.
            meaning: It’s over for today.
      citadel-gate-downhill:
        target: Saltanat Kapısı aşağıda mı?
        english: Is the Saltanat Gate downhill?
        responses:
          - target: Evet, iki dakika.
            meaning: Yes, two minutes.
          - target: Evet, surları takip edin.
            meaning: Yes, follow the walls.
      those-cannon-still-fired:
        isSmallTalk: true
        target: Şu toplar hâlâ atılıyor mu?
        english: Are those cannon still fired?
        responses:
          - target: Ramazanda iftar vakti atılıyor.
            meaning: They’re fired in Ramadan, when the fast ends.
          - target: Sadece özel günlerde.
            meaning: Only on special days.
  kebapci-iskender:
    name: Kebapçı İskender
    scenario: restaurant
    position: [40.1828, 29.066]
    matchRadiusM: 60
    note: >-
      The small blue shop belongs to the family that named the dish. Queue outside, and wait for the butter before eating.
    phrases:
      portion-half-iskender:
        target: Bir buçuk İskender lütfen.
        english: A portion and a half of İskender, please.
        responses:
          - target: Yanına şıra ister misiniz?
            meaning: Would you like grape juice with it?
          - target: Hemen hazırlatıyorum.
            meaning: I’ll have it made right away.
      pour-plenty-butter:
        target: Tereyağı bol olsun lütfen.
        english: Plenty of butter, please.
        responses:
          - target: Yeterli olunca söyleyin.
            meaning: Say when.
          - target: Dikkat, çok sıcak.
            meaning: Careful, it’s very hot.
      grape-must-alcoholic:
        dietaryRestriction: alcohol
        target: Şıra alkollü mü?
        english: Is the grape must alcoholic?
        responses:
          - target: Üzüm suyu ama hafif mayalı, çok az olabilir.
            meaning: It’s grape juice, but lightly fermented; there may be a trace.
            suitability: unsuitable
          - target: Emin değilim, isterseniz ayran da var.
            meaning: I’m not sure; there’s ayran if you prefer.
            suitability: unknown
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
    englishName: Old Thermal Baths
    scenario: hamam
    position: [40.202, 29.0235]
    matchRadiusM: 100
    note: >-
      Hot springs feed this fourteenth-century bath beside the Kervansaray hotel in Çekirge. Men and women have separate sections. Ask for
      “kese” when you pay if you want a scrub, and rinse at a basin before entering the pool.
    phrases:
      come-without-staying-hotel:
        target: Otelde kalmadan girebilir miyim?
        english: Can I come without staying at the hotel?
        responses:
          - target: Evet, girişi ayrı.
            meaning: Yes, it has its own entrance.
          - target: Tabii, ücreti kasaya ödüyorsunuz.
            meaning: Of course; you pay at the till.
      how-hot-spring-water:
        answerInput: number
        target: Kaplıca suyu kaç derece?
        english: How hot is the spring water?
        responses:
          - target: Kırkın üstünde.
            meaning: Over forty degrees.
          - target: Epey sıcak, yavaş yavaş girin.
            meaning: It’s quite hot; get in slowly.
      how-long-should-stay:
        answerInput: number
        target: Termal havuzda ne kadar kalayım?
        english: How long should I stay in the hot pool?
        responses:
          - target: On dakikayı geçmeyin.
            meaning: No more than ten minutes.
          - target: Çok kalmayın, ara verip su için.
            meaning: Not long; take breaks and drink water.
      these-columns-byzantine:
        isSmallTalk: true
        target: Bu sütunlar Bizans döneminden mi?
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
    position: [40.202, 29.0271]
    note: >-
      This small museum celebrates Turkish shadow theatre. Ask on arrival about a “gösteri”, a show, as schools often book them; they are in
      Turkish but easy to enjoy. Leave the front seats to children and keep your screen dark.
    phrases:
      shadow-play-today:
        target: Bugün gölge oyunu var mı?
        english: Is there a shadow play today?
        responses:
          - target: On birde var.
            meaning: At eleven.
          - target: Sadece gruplara.
            meaning: Only for groups.
      may-look-behind-screen:
        target: Perdenin arkasına bakabilir miyim?
        english: May I look behind the screen?
        responses:
          - target: Oyundan sonra.
            meaning: After the play.
          - target: Ustaya soralım.
            meaning: Let’s ask the puppeteer.
      which-karagoz-which-hacivat:
        isSmallTalk: true
        target: Hangisi Karagöz, hangisi Hacivat?
        english: Which is Karagöz and which Hacivat?
        responses:
          - target: Sivri sakallı olan Hacivat.
            meaning: Hacivat has the pointed beard.
          - target: Yuvarlak sakallı olan Karagöz.
            meaning: Karagöz has the round beard.
      puppets-leather:
        isSmallTalk: true
        target: Figürler deriden mi?
        english: Are the puppets leather?
        responses:
          - target: Evet, deve derisi.
            meaning: Yes, camel hide.
          - target: Evet, bazıları dana derisi.
            meaning: Yes, some are calfskin.
  irgandi-bridge:
    name: Irgandı Bridge
    localName: Irgandı Köprüsü
    scenario: bazaar
    position: [40.182, 29.071]
    matchRadiusM: 50
    note: >-
      Craft workshops line this fifteenth-century bridge. Ask before photographing the makers.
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
        target: Siz ebru yaparken izleyebilir miyim?
        english: May I watch you marbling paper?
        responses:
          - target: Gelin, başlıyorum.
            meaning: Come, I’m starting.
          - target: Bugün bitti, yarın gelin.
            meaning: I’ve finished for today; come tomorrow.
      box-real-mother-pearl:
        target: Bu kutu gerçek sedef mi?
        english: Is this box real mother-of-pearl?
        responses:
          - target: Evet, kendim yaptım.
            meaning: Yes, I made it.
          - target: O değil ama şunlar gerçek.
            meaning: That one isn’t, but these are.
      where-see-bridges-arch:
        target: Köprünün kemeri nereden görünür?
        english: Where can I see the bridge’s arch?
        responses:
          - target: Diğer köprüden.
            meaning: From the next bridge.
          - target: Dere kenarından.
            meaning: From the stream bank.
