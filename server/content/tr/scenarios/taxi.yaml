note: >-
  Use a rank or an app, show the address, and make sure the meter is running. Tolls are added to the fare,
  and rounding up is enough of a tip. Ask about cards before setting off, and say the value of each note
  as you hand it over.
sections:
  Finding a taxi:
    wheres-taxi-rank:
      target: Taksi durağı nerede?
      english: Where’s the taxi rank?
      responses:
        - target: Köşeyi dönünce.
          meaning: Just round the corner.
        - target: Şu düğmeye basın, gelir.
          meaning: Press that button and one comes.
    are-you-free:
      target: Boş musunuz?
      english: Are you free?
      responses:
        - target: Buyurun, binin.
          meaning: Yes, get in.
        - target: Müşteri bekliyorum.
          meaning: I’m waiting for a customer.
    send-taxi-address:
      target: Bu adrese taksi gönderir misiniz?
      english: Would you send a taxi to this address?
      responses:
        - target: Beş dakikaya orada.
          meaning: It’ll be there in five minutes.
        - target: Şu an araç yok.
          meaning: There are no cars just now.
    need-taxi-tomorrow-morning:
      target: Yarın sabah için taksi lazım.
      english: I need a taxi for tomorrow morning.
      responses:
        - target: Saat kaçta?
          meaning: At what time?
        - target: Sabah arayın.
          meaning: Ring in the morning.
    five-us-fit:
      target: Beş kişiyiz, sığar mıyız?
      english: There are five of us; will we fit?
      responses:
        - target: İki taksi lazım.
          meaning: You need two taxis.
        - target: Büyük araç çağırayım.
          meaning: I’ll call a large one.
    child-seat:
      target: Çocuk koltuğunuz var mı?
      english: Do you have a child seat?
      responses:
        - target: Maalesef yok.
          meaning: I’m afraid not.
        - target: Durağa sorayım.
          meaning: I’ll ask the rank.
    did-book-app:
      speakerRole: staff
      target: Uygulamadan siz mi çağırdınız?
      english: Did you book on the app?
      responses:
        - target: Evet, ben çağırdım.
          meaning: Yes, I did.
        - target: Hayır, ben değilim.
          meaning: No, it’s not me.
  Setting off:
    where-going:
      speakerRole: staff
      target: Nereye gidiyoruz?
      english: Where are we going?
      responses:
        - target: Bu otele.
          meaning: To this hotel.
        - target: Şehir merkezine.
          meaning: To the city centre.
    to-this-address-please:
      target: Bu adrese lütfen.
      english: To this address, please.
      responses:
        - target: Tamam, biliyorum.
          meaning: OK, I know it.
        - target: Konumu açar mısınız?
          meaning: Would you open the location?
    going-airport:
      target: Havalimanına gideceğim.
      english: I’m going to the airport.
      responses:
        - target: Hangisine?
          meaning: Which one?
        - target: İç hatlar mı?
          meaning: Domestic?
    roughly-what-cost:
      target: Aşağı yukarı ne tutar?
      english: Roughly what will it cost?
      responses:
        - target: Beş yüz civarı.
          meaning: Around five hundred.
        - target: Trafiğe bağlı.
          meaning: It depends on the traffic.
    put-meter:
      target: Taksimetreyi açar mısınız?
      english: Would you put the meter on?
      responses:
        - target: Açık, aynada yazıyor.
          meaning: It’s on; it shows in the mirror.
        - target: Orası sabit fiyat.
          meaning: That’s a fixed fare.
    if-theres-no-meter:
      target: Taksimetreyi açmayacaksanız ineyim.
      english: If you won’t use the meter, I’ll get out.
      responses:
        - target: Tamam, açıyorum.
          meaning: OK, I’ll put it on.
        - target: Siz bilirsiniz.
          meaning: As you wish.
    take-cards:
      target: Kart geçiyor mu?
      english: Do you take cards?
      responses:
        - target: Geçiyor, sorun yok.
          meaning: Yes, no problem.
        - target: Cihaz bozuk, nakit lazım.
          meaning: The reader’s broken; I need cash.
    open-boot:
      target: Bagajı açar mısınız?
      english: Would you open the boot?
      responses:
        - target: Açık, ben koyarım.
          meaning: It’s open; I’ll load it.
        - target: Küçüğü yanınıza alın.
          meaning: Keep the small one with you.
    may-sit-front:
      target: Öne oturabilir miyim?
      english: May I sit in front?
      responses:
        - target: Tabii, buyurun.
          meaning: Of course.
        - target: Arkası daha rahat.
          meaning: The back’s more comfortable.
    seat-belt-wont-fasten:
      target: Emniyet kemeri takılmıyor.
      english: The seat belt won’t fasten.
      responses:
        - target: Tokası koltuğun altında.
          meaning: The buckle’s under the seat.
        - target: Öbür tarafa geçin.
          meaning: Move to the other side.
    shall-take-toll-road:
      speakerRole: staff
      target: Paralı yoldan gideyim mi?
      english: Shall I take the toll road?
      responses:
        - target: Hızlıysa olur.
          meaning: Yes, if it’s quicker.
        - target: Normal yoldan gidelim.
          meaning: Let’s take the ordinary road.
  On the way:
    how-many-minutes-until:
      target: Kaç dakikada varırız?
      english: How many minutes until we’re there?
      responses:
        - target: Yirmi dakikada.
          meaning: Twenty minutes.
        - target: Bu trafikte bir saat.
          meaning: An hour in this traffic.
    bit-hurry:
      target: Biraz acelem var.
      english: I’m in a bit of a hurry.
      responses:
        - target: Kestirmeden giderim.
          meaning: I’ll take a short cut.
        - target: Metro daha hızlı.
          meaning: The metro’s quicker.
    slow-down-little:
      target: Biraz yavaş gider misiniz?
      english: Would you slow down a little?
      responses:
        - target: Tamam, yavaşlıyorum.
          meaning: OK, I’m slowing down.
        - target: Kusura bakmayın.
          meaning: Sorry about that.
    turn-air-conditioning:
      target: Klimayı açabilir misiniz?
      english: Could you turn on the air conditioning?
      responses:
        - target: Açıyorum.
          meaning: Turning it on.
        - target: Bozuk, camı açayım.
          meaning: It’s broken; I’ll open the window.
    mind-not-smoking:
      target: Sigara içmeseniz olur mu?
      english: Would you mind not smoking?
      responses:
        - target: Hemen söndürüyorum.
          meaning: I’ll put it out now.
        - target: Pardon, tabii.
          meaning: Sorry, of course.
    turn-music-down:
      target: Müziği kısar mısınız?
      english: Would you turn the music down?
      responses:
        - target: Böyle iyi mi?
          meaning: Is that OK?
        - target: Kapatayım.
          meaning: I’ll turn it off.
    map-shows-another-route:
      target: Harita başka yol gösteriyor.
      english: The map shows another route.
      responses:
        - target: Orada kaza var.
          meaning: There’s an accident there.
        - target: İsterseniz oradan gidelim.
          meaning: We can go that way if you like.
    where-from:
      speakerRole: staff
      target: Nerelisiniz?
      english: Where are you from?
      responses:
        - target: İngiltere’den geliyorum.
          meaning: I come from England.
        - target: İskoçyalıyım.
          meaning: I’m Scottish.
    dont-want-stop-shop:
      target: Mağazaya uğramak istemiyorum.
      english: I don’t want to stop at a shop.
      responses:
        - target: Tamam, direkt gidiyoruz.
          meaning: OK, we’ll go straight there.
        - target: Nasıl isterseniz.
          meaning: As you like.
    stop-cash-machine:
      target: Bankamatikte durur musunuz?
      english: Would you stop at a cash machine?
      responses:
        - target: İleride bir tane var.
          meaning: There’s one ahead.
        - target: Hangi banka?
          meaning: Which bank?
    wait-five-minutes:
      target: Beş dakika bekler misiniz?
      english: Would you wait five minutes?
      responses:
        - target: Taksimetre çalışır ama.
          meaning: The meter will run, though.
        - target: Burada duramam.
          meaning: I can’t stop here.
    right-or-left:
      speakerRole: staff
      target: Sağa mı, sola mı?
      english: Right or left?
      responses:
        - target: Sağa dönün.
          meaning: Turn right.
        - target: Düz devam edin.
          meaning: Keep straight on.
  Arriving:
    get-out-here:
      target: Burada ineyim.
      english: I’ll get out here.
      responses:
        - target: Sağa çekiyorum.
          meaning: I’ll pull over.
        - target: Biraz ileride durayım.
          meaning: I’ll stop a bit further on.
    cars-cant-go-beyond:
      speakerRole: staff
      target: Buradan sonra araç girmiyor.
      english: Cars can’t go beyond here.
      responses:
        - target: Tamam, yürürüm.
          meaning: OK, I’ll walk.
        - target: Ne tarafa gideyim?
          meaning: Which way do I go?
    isnt-right-place:
      target: Burası doğru yer değil.
      english: This isn’t the right place.
      responses:
        - target: Adrese tekrar bakayım.
          meaning: Let me see the address again.
        - target: Giriş arka sokakta.
          meaning: The entrance is in the street behind.
    what-come:
      target: Ne kadar tuttu?
      english: What does it come to?
      responses:
        - target: Üç yüz elli.
          meaning: Three hundred and fifty.
        - target: Köprüyle dört yüz.
          meaning: Four hundred with the bridge toll.
    meter-shows-less:
      target: Taksimetrede daha az yazıyor.
      english: The meter shows less.
      responses:
        - target: Geçiş ücreti ekledim.
          meaning: I added the toll.
        - target: İndi bindi ücreti bu.
          meaning: This is the minimum fare.
    gave-two-hundred-lira:
      target: Size iki yüz lira verdim.
      english: I gave you two hundred lira.
      responses:
        - target: Doğru, üstü burada.
          meaning: Right, here’s the change.
        - target: Tekrar bakayım.
          meaning: Let me look again.
    havent-anything-smaller:
      speakerRole: staff
      target: Bozuk paranız yok mu?
      english: Haven’t you anything smaller?
      responses:
        - target: Sadece bu var.
          meaning: This is all I have.
        - target: Bir bakayım.
          meaning: Let me look.
    give-receipt:
      target: Makbuz verir misiniz?
      english: Would you give me a receipt?
      responses:
        - target: Hemen yazıyorum.
          meaning: I’ll write one now.
        - target: Kart fişi olur mu?
          meaning: Will the card slip do?
    pick-us-up-afterwards:
      target: Dönüşte bizi alır mısınız?
      english: Would you pick us up afterwards?
      responses:
        - target: Kartımı alın, arayın.
          meaning: Take my card and ring.
        - target: Durağı arayın.
          meaning: Ring the rank.
    left-bag-taxi:
      target: Takside çantamı unuttum.
      english: I left my bag in the taxi.
      responses:
        - target: Plakayı biliyor musunuz?
          meaning: Do you know the number plate?
        - target: Nerede indiniz?
          meaning: Where did you get out?
    noting-number-plate:
      target: Plakanızı not alıyorum.
      english: I’m noting your number plate.
      responses:
        - target: Kapıda yazıyor.
          meaning: It’s on the door.
        - target: Bir sorun mu var?
          meaning: Is there a problem?
