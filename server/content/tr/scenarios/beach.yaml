note: >-
  A “halk plajı” is a public beach, while beach clubs charge for entry or loungers, so ask before you settle. Swim inside the buoys and heed
  the flags. Cover up when you walk into town, and keep off marked turtle nests.
sections:
  Settling in:
    which-way-public-beach:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Halk plajı ne tarafta?
      english: Which way is the public beach?
      responses:
        - target: İskeleden sonra.
          meaning: Past the jetty.
        - target: Yolun sonunda.
          meaning: At the end of the road.
    would-you-like-a:
      speakerRole: staff
      target: Şezlong ister misiniz?
      english: Would you like a lounger?
      responses:
        - target: '{count} tane lütfen.'
          meaning: '{count}, please.'
          slots: {count: count}
        - target: Havlumuz var.
          meaning: We have our towels.
    how-much-two-loungers:
      isKeyPhrase: true
      answerInput: price
      target: '{loungers}, bir şemsiye ne kadar?'
      english: How much for {loungers} and a parasol?
      slots: {loungers: lounger_count}
      responses:
        - target: Günlük altı yüz.
          meaning: Six hundred for the day.
        - target: Yemek yerseniz ücretsiz.
          meaning: Free if you eat here.
    minimum-spend:
      answerInput: price
      target: Minimum harcama şartı var mı?
      english: Is there a minimum spend?
      responses:
        - target: Kişi başı bin lira.
          meaning: A thousand lira a head.
        - target: Yok, sadece giriş.
          meaning: No, just the entry fee.
    put-towel-here:
      target: Buraya havlu serebilir miyim?
      english: Can I put my towel here?
      responses:
        - target: Tabii, serbest.
          meaning: Yes, it’s open to all.
        - target: Biraz ileriye lütfen.
          meaning: A bit further along, please.
    spot-shade:
      target: Gölgede yer var mı?
      english: Is there a spot in the shade?
      responses:
        - target: Ağaçların altında.
          meaning: Under the trees.
        - target: Şemsiye açayım.
          meaning: I’ll put up a parasol.
    wheres-changing-cubicle:
      isKeyPhrase: true
      target: Soyunma kabini nerede?
      english: Where’s the changing cubicle?
      responses:
        - target: Büfenin arkasında.
          meaning: Behind the kiosk.
        - target: Duşların yanında.
          meaning: By the showers.
    bring-our-own-food:
      target: Kendi yiyeceğimizi getirebilir miyiz?
      english: Can we bring our own food?
      responses:
        - target: Olur, çöp bırakmayın.
          meaning: Yes, but leave no litter.
        - target: Dışarıdan yiyecek getirmek yasak.
          meaning: Outside food isn’t allowed.
  In the water:
    ok-swim-today:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Bugün denize girilir mi?
      english: Is it OK to swim today?
      responses:
        - target: Deniz çok sakin.
          meaning: The sea’s very calm.
        - target: Kırmızı bayrak var, girmeyin.
          meaning: The red flag’s up; don’t go in.
    is-there-a-current:
      target: Akıntı var mı?
      english: Is there a current?
      responses:
        - target: Açıkta var, dikkat edin.
          meaning: Further out; be careful.
        - target: Bu koyda yok.
          meaning: Not in this bay.
    get-deep-quickly:
      target: Su hemen derinleşiyor mu?
      english: Does it get deep quickly?
      responses:
        - target: Evet, iki adımda.
          meaning: Yes, within two steps.
        - target: Hayır, sığ.
          meaning: No, it’s shallow.
    is-there-a-lifeguard:
      intent: ask_lifeguard
      isKeyPhrase: true
      isWidgetEligible: true
      target: Cankurtaran var mı?
      english: Is there a lifeguard?
      responses:
        - target: Altıya kadar.
          meaning: Until six.
        - target: Bu plajda yok.
          meaning: Not on this beach.
    need-water-shoes:
      target: Deniz ayakkabısı lazım mı?
      english: Do I need water shoes?
      responses:
        - target: Evet, taşlık.
          meaning: Yes, it’s stony.
        - target: Gerek yok, kum.
          meaning: No need, it’s sand.
    dont-go-past-buoys:
      speakerRole: staff
      target: Şamandıraları geçmeyin!
      english: Don’t go past the buoys!
      responses:
        - target: Tamam, dönüyorum.
          meaning: OK, I’m coming back.
        - target: Yardım edin!
          meaning: Help me!
    hire-kayak:
      target: Kano kiralayabilir miyiz?
      english: Can we hire a kayak?
      responses:
        - target: Kaç saat?
          meaning: For how many hours?
          answers:
            - target: '{hours}.'
              english: '{hours}.'
              slots: {hours: hour_count=1}
            - target: Yarım saat.
              english: Half an hour.
        - target: Bugün çok rüzgâr var.
          meaning: It’s too windy today.
    when-boat-trip-get:
      answerInput: time
      target: Tekne turu kaçta dönüyor?
      english: When does the boat trip get back?
      responses:
        - target: Beş gibi.
          meaning: At about five.
        - target: Gün batımında.
          meaning: At sunset.
    ive-been-stung-by:
      intent: report_jellyfish_sting
      target: Denizanası çarptı.
      english: I’ve been stung by a jellyfish.
      responses:
        - target: Deniz suyuyla yıkayın.
          meaning: Rinse it with seawater.
        - target: İlk yardıma gidelim.
          meaning: Let’s go to first aid.
    trod-sea-urchin:
      target: Deniz kestanesine bastım.
      english: I trod on a sea urchin.
      responses:
        - target: Oturun, bakayım.
          meaning: Sit down, let me look.
        - target: Doktor çıkarsın.
          meaning: Have a doctor take it out.
  On the sand:
    sweetcorn-fresh-simit:
      speakerRole: staff
      target: Süt mısır, taze simit!
      english: Sweetcorn, fresh simit!
      responses:
        - target: Bir mısır lütfen.
          meaning: One corn, please.
        - target: Kaç para?
          meaning: How much?
    keep-eye-things:
      intent: ask_watch_belongings
      target: Eşyalarıma göz kulak olur musunuz?
      english: Would you keep an eye on my things?
      responses:
        - target: Tabii, buradayım.
          meaning: Sure, I’m here.
        - target: Birazdan kalkıyoruz.
          meaning: We’re leaving soon.
    charge-shower:
      target: Duş ücretli mi?
      english: Is there a charge for the shower?
      responses:
        - target: Jetonla çalışıyor.
          meaning: It takes tokens.
        - target: Hayır, bedava.
          meaning: No, it’s free.
