note: >-
  Men and women bathe in separate sections or at separate hours, except in some tourist baths. You wear a peştamal wrap and keep your lower
  half covered, warm up on the marble, and are then scrubbed and lathered. Agree the package first, and tip your attendant in cash.
sections:
  Arriving:
    when-womens-hours:
      answerInput: time
      target: Kadınlar için hangi saatlerde açık?
      english: When are the women’s hours?
      responses:
        - target: Sabahtan dörde kadar.
          meaning: From morning until four.
        - target: Ayrı bölüm var, hep açık.
          meaning: There’s a separate section, always open.
    need-appointment:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Randevu gerekiyor mu?
      english: Do I need an appointment?
      responses:
        - target: Şimdi alabiliriz.
          meaning: We can take you now.
        - target: Bugün doluyuz.
          meaning: We’re full today.
    scrub-foam-wash:
      speakerRole: staff
      target: Kese köpük ister misiniz?
      english: Would you like a scrub and foam wash?
      responses:
        - target: Evet, ikisi de.
          meaning: Yes, both.
        - target: Kendim yıkanacağım.
          meaning: I’ll wash myself.
    what-price-include:
      intent: ask_price_includes
      isKeyPhrase: true
      isWidgetEligible: true
      target: Fiyata neler dahil?
      english: What does the price include?
      responses:
        - target: Kese, köpük ve havlu.
          meaning: Scrub, foam and towel.
        - target: Sadece giriş.
          meaning: Entry only.
    its-first-time-what:
      isKeyPhrase: true
      target: İlk kez geliyorum, ne yapmalıyım?
      english: It’s my first time; what do I do?
      responses:
        - target: Önce üstünüzü değiştirin.
          meaning: Get changed first.
        - target: Beni takip edin.
          meaning: Follow me.
    female-attendant:
      target: Kadın görevli istiyorum.
      english: I’d like a female attendant.
      responses:
        - target: Burada hepsi kadın.
          meaning: They’re all women here.
        - target: Biraz beklemeniz lazım.
          meaning: You’ll need to wait a little.
    any-health-problems:
      speakerRole: staff
      target: Sağlık sorununuz var mı?
      english: Do you have any health problems?
      responses:
        - target: '{condition}.'
          meaning: I have {condition}.
          slots: {condition: condition=high_blood_pressure}
        - target: Hamileyim.
          meaning: I’m pregnant.
        - target: Hayır, yok.
          meaning: No, none.
  Changing:
    go-wearing-swimwear:
      intent: ask_bath_rules
      target: Mayoyla girebilir miyim?
      english: Can I go in wearing swimwear?
      responses:
        - target: Tabii, olur.
          meaning: Yes, that’s fine.
        - target: Üstüne peştamal sarın.
          meaning: Put the wrap over it.
    where-lock-up-things:
      target: Eşyalarımı nereye kilitleyeyim?
      english: Where do I lock up my things?
      responses:
        - target: Kabine bırakın, anahtar sizde kalır.
          meaning: In the cubicle; you keep the key.
        - target: Kasaya koyalım.
          meaning: We’ll put them in the safe.
    how-tie-wrap:
      target: Peştamal nasıl bağlanıyor?
      english: How do you tie the wrap?
      responses:
        - target: Sarıp ucunu sıkıştırın.
          meaning: Wrap it and tuck in the end.
        - target: Yardım edeyim.
          meaning: Let me help.
    bigger-slippers:
      target: Daha büyük terlik var mı?
      english: Are there bigger slippers?
      responses:
        - target: Kaç numara?
          meaning: What size?
          answers:
            - target: '{size} numara.'
              english: Size {size}.
              slots: {size: shoe_size}
            - target: En büyüğü olsun.
              english: The biggest, please.
        - target: En büyüğü bu.
          meaning: These are the biggest.
  Bathing:
    how-long-lie-hot:
      answerInput: number
      target: Göbek taşında ne kadar yatayım?
      english: How long do I lie on the hot stone?
      responses:
        - target: On beş dakika.
          meaning: Fifteen minutes.
        - target: Ben sizi çağırırım.
          meaning: I’ll call you.
    lie-face-down:
      speakerRole: staff
      target: Yüzüstü yatın.
      english: Lie face down.
      responses:
        - target: Böyle mi?
          meaning: Like this?
        - target: Belim ağrıyor, yatamam.
          meaning: My back hurts; I can’t.
    turn-over-now-sit:
      speakerRole: staff
      target: Şimdi kalkıp oturun.
      english: Now sit up.
      responses:
        - target: Tamam.
          meaning: OK.
        - target: Yavaş kalkayım.
          meaning: Let me get up slowly.
    bit-gentler:
      isKeyPhrase: true
      target: Biraz daha hafif lütfen.
      english: A bit gentler, please.
      responses:
        - target: Acıdı mı?
          meaning: Did it hurt?
          answers:
            - target: Evet, biraz.
              english: Yes, a little.
            - target: Hayır ama cildim hassas.
              english: No, but my skin is sensitive.
        - target: Tamam, bastırmıyorum.
          meaning: OK, I won’t press.
    sunburnt-dont-scrub:
      target: Burası güneş yanığı, keselemeyin.
      english: This is sunburnt; don’t scrub it.
      responses:
        - target: Oraya dokunmam.
          meaning: I won’t touch it.
        - target: Sadece köpük yapalım.
          meaning: Let’s just do the foam.
    waters-too-hot:
      target: Su çok sıcak.
      english: The water’s too hot.
      responses:
        - target: Soğuk su ekliyorum.
          meaning: I’ll add cold water.
        - target: Şimdi nasıl?
          meaning: How is it now?
          answers:
            - target: Böyle iyi.
              english: That’s good.
            - target: Hâlâ sıcak.
              english: Still too hot.
    dont-wash-hair:
      target: Saçımı yıkamayın.
      english: Don’t wash my hair.
      responses:
        - target: Tamam, toplayın.
          meaning: OK, tie it up.
        - target: Bone vereyim.
          meaning: I’ll give you a cap.
    feel-dizzy-want-get:
      isKeyPhrase: true
      target: Başım dönüyor, çıkmak istiyorum.
      english: I feel dizzy and want to get out.
      responses:
        - target: Koluma girin.
          meaning: Take my arm.
        - target: Serin yere geçelim.
          meaning: Let’s go somewhere cool.
  Afterwards:
    good-health-said-after:
      speakerRole: staff
      target: Sıhhatler olsun!
      english: Good health! (said after a bath)
      responses:
        - target: Sağ olun.
          meaning: Thank you.
        - target: Çok iyi geldi.
          meaning: That did me good.
    dry-towel:
      isWidgetEligible: true
      target: Kuru havlu alabilir miyim?
      english: Could I have a dry towel?
      responses:
        - target: Hemen sarayım.
          meaning: I’ll wrap you up now.
        - target: Kapıda verecekler.
          meaning: They’ll give you one at the door.
    who-give-tip:
      target: Bahşişi kime vereyim?
      english: Who do I give the tip to?
      responses:
        - target: Sizi yıkayan kişiye.
          meaning: The person who washed you.
        - target: Kutuya atabilirsiniz.
          meaning: You can put it in the box.
