note: >-
  Open with “Affedersiniz” or “Pardon”, and ask a shopkeeper if you can. Listen for “sağ” (right), “sol” (left), “düz” (straight on) and
  “karşı” (opposite). People go by mosques and other landmarks more than street names, and many streets share a name, so give the
  neighbourhood, the “mahalle”, too.
sections:
  Asking the way:
    where-looking-for:
      speakerRole: staff
      target: Nereyi arıyorsunuz?
      english: What place are you looking for?
      responses:
        - target: '{place} gitmek istiyorum.'
          meaning: I want to go {place}.
          slots: {place: to_place}
        - target: Haritada göstereyim.
          meaning: I’ll show you on the map.
    ask-nearest-place:
      intent: ask_nearest_place
      target: En yakın {place} nerede?
      english: Where is the nearest {place}?
      slots: {place: place}
      responses:
        - target: Düz gidin, solda göreceksiniz.
          meaning: Go straight on and you’ll see it on the left.
        - target: Buralarda yok.
          meaning: There isn’t one round here.
    ask-way-to-place:
      intent: ask_way_to_place
      target: '{place} nasıl gidebilirim?'
      english: How do I get {place}?
      slots: {place: to_place=railway_station}
      responses:
        - target: Işıklardan sağa dönün, sonra düz gidin.
          meaning: Turn right at the lights, then go straight on.
        - target: Yürüyerek mi, arabayla mı?
          meaning: On foot or by car?
          answers:
            - target: Yürüyerek.
              english: On foot.
            - target: Arabayla.
              english: By car.
            - target: Toplu taşımayla.
              english: By public transport.
    ask-way-to-address:
      intent: ask_way_to_address
      target: 'Şu adresi arıyorum: {address}.'
      english: 'I’m looking for this address: {address}.'
      slots: {address: address}
      responses:
        - target: Bir üst sokakta.
          meaning: It’s in the next street up.
        - target: Hangi mahalle?
          meaning: Which neighbourhood?
          answers:
            - target: Burada yazıyor.
              english: It’s written here.
            - target: Bilmiyorum.
              english: I don’t know.
    state-lost:
      intent: state_lost
      target: Yolumu kaybettim.
      english: I’m lost.
      responses:
        - target: Nereye gidecektiniz?
          meaning: Where were you heading?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place}
            - target: 'Adres şu: {address}.'
              english: The address is {address}.
              slots: {address: address}
        - target: Merak etmeyin, buluruz.
          meaning: Don’t worry, we’ll find it.
    ask-show-on-map:
      intent: ask_show_on_map
      target: Haritada gösterebilir misiniz?
      english: Can you show me on the map?
      responses:
        - target: Biz buradayız, orası da şurada.
          meaning: We’re here, and it’s there.
        - target: Haritadan anlamam, tarif edeyim.
          meaning: I’m no good with maps; I’ll describe it.
    ask-street-name:
      intent: ask_street_name
      target: Burası hangi sokak?
      english: What street is this?
      responses:
        - target: Cumhuriyet Caddesi.
          meaning: Cumhuriyet Avenue.
        - target: Köşedeki tabelada yazıyor.
          meaning: It’s on the sign at the corner.
    ask-entrance:
      intent: ask_entrance
      target: Giriş nerede?
      english: Where’s the entrance?
      responses:
        - target: Binanın arka tarafında.
          meaning: At the back of the building.
        - target: Duvar boyunca yürüyün.
          meaning: Walk along the wall.
    ask-exit:
      intent: ask_exit
      target: Çıkış nerede?
      english: Where’s the exit?
      responses:
        - target: Merdivenlerden inince sağda.
          meaning: Down the stairs, on the right.
        - target: Geldiğiniz yönde.
          meaning: The way you came.
    ask-where-embassy:
      intent: ask_where_embassy
      target: Ülkemin büyükelçiliği ya da konsolosluğu nerede?
      english: Where is my country’s embassy or consulate?
      responses:
        - target: Hangi ülkedensiniz?
          meaning: Which country are you from?
          answers:
            - target: Pasaportumu göstereyim.
              english: I’ll show you my passport.
            - target: Yazayım.
              english: I’ll write it down.
        - target: Bilmiyorum, haritadan bakalım.
          meaning: I don’t know; let’s look on the map.
  Distance and access:
    ask-is-far:
      intent: ask_is_far
      target: Uzak mı?
      english: Is it far?
      responses:
        - target: Hayır, hemen şurada.
          meaning: No, it’s just there.
        - target: Epey uzak, dolmuşa binin.
          meaning: Quite far; take a shared minibus.
    ask-walkable:
      intent: ask_walkable
      target: Oraya yürüyebilir miyim?
      english: Can I walk there?
      responses:
        - target: Tabii, yol düz.
          meaning: Of course, the way is flat.
        - target: Yürünmez, kaldırım yok.
          meaning: You can’t; there’s no pavement.
    ask-walking-minutes:
      intent: ask_walking_minutes
      target: Yürüyerek kaç dakika?
      english: How many minutes on foot?
      responses:
        - target: On dakika kadar.
          meaning: About ten minutes.
        - target: En az kırk dakika.
          meaning: At least forty minutes.
    is-it-uphill:
      target: Yol yokuş mu?
      english: Is it uphill?
      responses:
        - target: Evet, epey dik.
          meaning: Yes, quite steep.
        - target: Hayır, hep iniş.
          meaning: No, it’s all downhill.
    ask-way-without-steps:
      intent: ask_way_without_steps
      target: Merdivensiz bir yol var mı?
      english: Is there a way without steps?
      responses:
        - target: Ana caddeden dolaşın, biraz daha uzun.
          meaning: Go round by the main street; it’s a bit longer.
        - target: Yok, taksiye binmeniz daha iyi.
          meaning: No, you’d do better to take a taxi.
    ask-guide-there:
      intent: ask_guide_there
      target: Beni oraya kadar götürebilir misiniz?
      english: Could you guide me there?
      responses:
        - target: Gelin, ben de o tarafa gidiyorum.
          meaning: Come along; I’m going that way too.
        - target: Dükkânı bırakamam, kusura bakmayın.
          meaning: I can’t leave the shop, sorry.
  Checking:
    past-the-mosque:
      speakerRole: staff
      target: Camiyi geçince ikinci sokaktan sola dönün.
      english: After the mosque, take the second street on the left.
      responses:
        - target: İkinci sokaktan sola, tamam.
          meaning: Second street on the left, OK.
        - target: Daha yavaş söyler misiniz?
          meaning: Would you say it more slowly?
    use-the-underpass:
      speakerRole: staff
      target: Alt geçitten karşıya geçin.
      english: Cross by the underpass.
      responses:
        - target: Alt geçit nerede?
          meaning: Where’s the underpass?
        - target: Anladım, sağ olun.
          meaning: I see, thanks.
    wrong-way:
      speakerRole: staff
      target: Ters yöne gelmişsiniz.
      english: You’ve come the wrong way.
      responses:
        - target: Geri mi döneyim?
          meaning: Should I go back?
        - target: Kestirme bir yol var mı?
          meaning: Is there a short cut?
    confirm-direction:
      intent: confirm_direction
      target: Doğru yolda mıyım?
      english: Is this the right way?
      responses:
        - target: Evet, az kaldı.
          meaning: Yes, you’re nearly there.
        - target: Hayır, geçmişsiniz.
          meaning: No, you’ve gone past it.
    confirm-left:
      intent: confirm_left
      target: Sola mı döneyim?
      english: Do I turn left?
      responses:
        - target: Evet, sola.
          meaning: Yes, left.
        - target: Hayır, sağa.
          meaning: No, right.
    confirm-right:
      intent: confirm_right
      target: Sağa mı döneyim?
      english: Do I turn right?
      responses:
        - target: Evet, ilk sağa.
          meaning: Yes, the first right.
        - target: Burada değil, bir sonraki köşeden.
          meaning: Not here; at the next corner.
    confirm-straight:
      intent: confirm_straight
      target: Dümdüz mü?
      english: Straight on?
      responses:
        - target: Evet, hiç sapmayın.
          meaning: Yes, don’t turn off.
        - target: Meydana kadar düz, sonra sola.
          meaning: Straight to the square, then left.
    ask-point-way:
      intent: ask_point_way
      target: Yönü elinizle gösterir misiniz?
      english: Could you point the way?
      responses:
        - target: Şu tarafa, minareye doğru.
          meaning: That way, towards the minaret.
        - target: Ben de buralı değilim.
          meaning: I’m not from here either.
