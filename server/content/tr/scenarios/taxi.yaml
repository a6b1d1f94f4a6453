note: >-
  Use a rank or an app, show the address, and make sure the meter is running. Tolls are added to the fare, and rounding up is enough of a
  tip. Ask about cards before setting off, and say the value of each note as you hand it over.
sections:
  Finding a taxi:
    wheres-taxi-rank:
      intent: ask_taxi_rank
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
    book-taxi:
      intent: book_taxi
      target: '{day} {time} taksi lazım.'
      english: I need a taxi {day} {time}.
      slots: {day: day, time: at_time=06:00}
      responses:
        - target: Nereden alalım?
          meaning: Where shall we pick you up?
          answers:
            - target: Buradan.
              english: From here.
            - target: 'Adres şu: {address}.'
              english: The address is {address}.
              slots: {address: address}
        - target: Yola çıkmadan biraz önce arayın.
          meaning: Ring shortly before you leave.
    need-taxi-tomorrow-morning:
      target: Yarın sabah için taksi lazım.
      english: I need a taxi for tomorrow morning.
      responses:
        - target: Saat kaçta?
          meaning: At what time?
          answers:
            - target: Saat altıda.
              english: At six.
            - target: Saat sekizde.
              english: At eight.
            - target: Yazayım.
              english: I’ll write it down.
        - target: Sabah arayın.
          meaning: Ring in the morning.
    five-us-fit:
      intent: ask_taxi_capacity
      target: '{count} kişiyiz, sığar mıyız?'
      english: There are {count} of us; will we fit?
      slots: {count: party_size=5}
      responses:
        - target: Tek taksiye en fazla dört kişi biner.
          meaning: One taxi takes four at most.
        - target: Büyük araç çağırayım.
          meaning: I’ll call a large one.
    child-seat:
      intent: ask_taxi_child_seat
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
    ask-call-taxi:
      intent: ask_call_taxi
      target: Bana bir taksi çağırır mısınız?
      english: Could you call me a taxi?
      responses:
        - target: Tabii, beş dakikaya gelir.
          meaning: Of course, it’ll be five minutes.
        - target: Nereye gideceksiniz?
          meaning: Where are you going?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: 'Adres şu: {address}.'
              english: The address is {address}.
              slots: {address: address}
    ask-wheelchair-taxi:
      intent: ask_wheelchair_taxi
      target: Tekerlekli sandalyeye uygun bir taksi lazım.
      english: I need a taxi that takes a wheelchair.
      responses:
        - target: Sandalye katlanıyor mu?
          meaning: Does the chair fold?
          answers:
            - target: Evet, katlanıyor.
              english: Yes, it folds.
            - target: Hayır, rampalı araç lazım.
              english: No, I need a vehicle with a ramp.
        - target: Maalesef bizde öyle bir araç yok.
          meaning: I’m afraid we have no such vehicle.
  Setting off:
    where-going:
      speakerRole: staff
      target: Nereye gidiyoruz?
      english: Where are we going?
      responses:
        - target: Bu otele.
          meaning: To this hotel.
        - target: '{place}.'
          meaning: '{place}.'
          slots: {place: to_place}
    ride-to-address:
      intent: ride_to_address
      target: 'Şu adrese lütfen: {address}.'
      english: 'To this address, please: {address}.'
      slots: {address: address}
      responses:
        - target: Tamam, biliyorum.
          meaning: OK, I know it.
        - target: Konumu açar mısınız?
          meaning: Would you open the location?
          answers:
            - target: Tabii, buyurun.
              english: Of course, here you are.
            - target: İnternetim yok.
              english: I have no internet.
    to-this-address-please:
      target: Bu adrese lütfen.
      english: To this address, please.
      responses:
        - target: Tamam, biliyorum.
          meaning: OK, I know it.
        - target: Konumu açar mısınız?
          meaning: Would you open the location?
          answers:
            - target: Tabii, buyurun.
              english: Of course, here you are.
            - target: İnternetim yok.
              english: I have no internet.
    going-airport:
      intent: ride_to_place
      target: '{place} gideceğim.'
      english: I’m going {place}.
      slots: {place: to_place=airport}
      responses:
        - target: Tam olarak nereye?
          meaning: Where exactly?
          answers:
            - target: Haritada göstereyim.
              english: I’ll show you on the map.
            - target: 'Adres şu: {address}.'
              english: The address is {address}.
              slots: {address: address}
        - target: Tamam, buyurun.
          meaning: OK, get in.
    roughly-what-cost:
      intent: ask_taxi_fare
      target: Aşağı yukarı ne tutar?
      english: Roughly what will it cost?
      responses:
        - target: Beş yüz civarı.
          meaning: Around five hundred.
        - target: Trafiğe bağlı.
          meaning: It depends on the traffic.
    put-meter:
      intent: ask_taxi_meter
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
      answerInput: number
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
      intent: ask_drive_slower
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
          answers:
            - target: Böyle iyi.
              english: That’s good.
            - target: Biraz daha kısın lütfen.
              english: A little lower, please.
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
        - target: '{country} geliyorum.'
          meaning: I come {country}.
          slots: {country: from_country=england}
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
          answers:
            - target: Fark etmez.
              english: It doesn’t matter.
            - target: En yakını olsun.
              english: The nearest one.
    wait-five-minutes:
      intent: ask_taxi_wait
      target: '{minutes} bekler misiniz?'
      english: Would you wait {minutes}?
      slots: {minutes: minute_count=5}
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
      intent: ask_stop_here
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
    what-come:
      answerInput: price
      target: Ne kadar tuttu?
      english: What does it come to?
      responses:
        - target: Üç yüz elli.
          meaning: Three hundred and fifty.
        - target: Köprüyle dört yüz.
          meaning: Four hundred with the bridge toll.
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
          answers:
            - target: Olur.
              english: That’s fine.
            - target: Hayır, makbuz lazım.
              english: No, I need a receipt.
    pick-us-up-afterwards:
      target: Dönüşte bizi alır mısınız?
      english: Would you pick us up afterwards?
      responses:
        - target: Kartımı alın, arayın.
          meaning: Take my card and ring.
        - target: Durağı arayın.
          meaning: Ring the rank.
    leave-tip:
      intent: leave_tip
      target: Üstü kalsın.
      english: Keep the change.
      responses:
        - target: Sağ olun, iyi günler.
          meaning: Thanks, have a good day.
        - target: Allah bereket versin.
          meaning: Bless you, thank you.
    ask-wait-until-inside:
      intent: ask_wait_until_inside
      target: Ben içeri girene kadar bekleyin lütfen.
      english: Please wait until I’m inside.
      responses:
        - target: Merak etmeyin, beklerim.
          meaning: Don’t worry, I’ll wait.
        - target: Burada duramam, biraz ileride beklerim.
          meaning: I can’t stop here; I’ll wait a little further on.
  Problems:
    ask-pull-over:
      intent: ask_pull_over
      target: Kenara çeker misiniz? Midem bulanıyor.
      english: Please pull over. I feel sick.
      responses:
        - target: Hemen duruyorum.
          meaning: I’m stopping now.
        - target: Burada duramam, camı açın.
          meaning: I can’t stop here; open the window.
    dispute-taxi-fare:
      intent: dispute_taxi_fare
      target: Bu, anlaştığımızdan fazla.
      english: That’s more than we agreed.
      responses:
        - target: Geçiş ücreti dahil değildi.
          meaning: The toll wasn’t included.
        - target: Tamam, anlaştığımız gibi olsun.
          meaning: OK, let it be as we agreed.
    meter-shows-less:
      target: Taksimetrede daha az yazıyor.
      english: The meter shows less.
      responses:
        - target: Geçiş ücreti ekledim.
          meaning: I added the toll.
        - target: İndi bindi ücreti bu.
          meaning: This is the minimum fare.
    gave-two-hundred-lira:
      target: Size {amount} verdim.
      english: I gave you {amount}.
      slots: {amount: lira_amount}
      responses:
        - target: Doğru, üstü burada.
          meaning: Right, here’s the change.
        - target: Tekrar bakayım.
          meaning: Let me look again.
    isnt-right-place:
      target: Burası doğru yer değil.
      english: This isn’t the right place.
      responses:
        - target: Adrese tekrar bakayım.
          meaning: Let me see the address again.
        - target: Giriş arka sokakta.
          meaning: The entrance is in the street behind.
    left-bag-taxi:
      intent: report_left_in_taxi
      target: Takside {item} unuttum.
      english: I left {item} in the taxi.
      slots: {item: my_belonging_object=bag}
      responses:
        - target: Plakayı biliyor musunuz?
          meaning: Do you know the number plate?
          answers:
            - target: Evet, yazayım.
              english: Yes, I’ll write it down.
            - target: Bilmiyorum.
              english: I don’t know.
        - target: Nerede indiniz?
          meaning: Where did you get out?
          answers:
            - target: '{place} yakınında.'
              english: Near {place}.
              slots: {place: landmark}
            - target: Haritada göstereyim.
              english: I’ll show you on the map.
    noting-number-plate:
      target: Plakanızı not alıyorum.
      english: I’m noting your number plate.
      responses:
        - target: Kapıda yazıyor.
          meaning: It’s on the door.
        - target: Bir sorun mu var?
          meaning: Is there a problem?
          answers:
            - target: Evet, ücret çok yüksek.
              english: Yes, the fare is too high.
            - target: Hayır, sadece tedbir için.
              english: No, it’s just a precaution.
