note: >-
  In towns, go to the “karakol” or “polis merkezi”; in the countryside and some resorts, the “Jandarma” does the same work. Carry your
  passport, as identity checks are routine. A written record is a “tutanak”: ask for an interpreter before you sign it, and for a stamped
  copy. In an emergency, call 112.
sections:
  Reporting:
    how-can-we-help:
      speakerRole: staff
      target: Buyurun, konu nedir?
      english: Yes, what is it about?
      responses:
        - target: '{item} çalındı.'
          meaning: Someone has stolen {item}.
          slots: {item: my_belonging}
        - target: '{item} kaybettim.'
          meaning: I’ve lost {item}.
          slots: {item: my_belonging_object}
    ask-police-station:
      intent: ask_police_station
      target: Karakol nerede?
      english: Where’s the police station?
      responses:
        - target: İki sokak ileride, sağda.
          meaning: Two streets on, on the right.
        - target: Buraya jandarma bakıyor.
          meaning: The gendarmerie covers this area.
    report-theft:
      intent: report_theft
      target: Hırsızlık ihbarında bulunmak istiyorum.
      english: I’d like to report a theft.
      responses:
        - target: Ne çalındı?
          meaning: What was stolen?
          answers:
            - target: '{item}.'
              english: '{item}.'
              slots: {item: my_belonging}
            - target: Bütün eşyalarım.
              english: All my things.
        - target: Olay yerine bakan karakola gitmeniz gerekiyor.
          meaning: You need to go to the station that covers where it happened.
    ask-interpreter:
      intent: ask_interpreter
      target: Tercümana ihtiyacım var.
      english: I need an interpreter.
      responses:
        - target: Çağırıyoruz, biraz sürebilir.
          meaning: We’re calling one; it may take a while.
        - target: Hangi dil?
          meaning: Which language?
          answers:
            - target: İngilizce.
              english: English.
            - target: Yazayım.
              english: I’ll write it down.
    report-car-break-in:
      intent: report_car_break_in
      target: Arabama hırsız girmiş.
      english: My car has been broken into.
      responses:
        - target: Hiçbir şeye dokunmayın, ekip gelecek.
          meaning: Don’t touch anything; officers will come.
        - target: Araç nerede?
          meaning: Where’s the car?
          answers:
            - target: '{place} yakınında.'
              english: Near {place}.
              slots: {place: landmark}
            - target: Haritada göstereyim.
              english: I’ll show you on the map.
    report-scam:
      intent: report_scam
      target: Dolandırıldım.
      english: I’ve been scammed.
      responses:
        - target: Ne kadar ödediniz?
          meaning: How much did you pay?
          answers:
            - target: '{amount}.'
              english: '{amount}.'
              slots: {amount: lira_amount}
            - target: Yazayım.
              english: I’ll write it down.
        - target: Fişi ve mesajları saklayın.
          meaning: Keep the receipt and the messages.
    report-sexual-assault:
      intent: report_sexual_assault
      target: Cinsel saldırıya uğradım.
      english: I’ve been sexually assaulted.
      responses:
        - target: Burada güvendesiniz, sizi özel bir odaya alalım.
          meaning: You’re safe here; let’s go to a private room.
        - target: Doktora ihtiyacınız var mı?
          meaning: Do you need a doctor?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Önce birini aramak istiyorum.
              english: I want to ring someone first.
    ask-female-officer:
      intent: ask_female_officer
      target: Kadın bir polisle konuşabilir miyim?
      english: Could I speak to a female officer?
      responses:
        - target: Tabii, hemen çağırıyorum.
          meaning: Of course, I’ll call her now.
        - target: Başka birimden gelecek, biraz bekleyin.
          meaning: She’ll come from another unit; please wait a little.
    ask-item-handed-in:
      intent: ask_item_handed_in
      target: '{item} bulup getiren oldu mu?'
      english: Has anyone handed in {item}?
      slots: {item: my_belonging_object=phone}
      responses:
        - target: Tarif edin, bakalım.
          meaning: Give me a description and we’ll check.
        - target: Henüz yok, numaranızı bırakın.
          meaning: Not yet; leave your number.
    report-lost-dog:
      intent: report_lost_dog
      target: Köpeğim kaçtı. Gördünüz mü?
      english: My dog has run away. Have you seen it?
      responses:
        - target: Fotoğrafı var mı?
          meaning: Do you have a photo of it?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
        - target: Görmedim. Belediyenin barınağına sorun.
          meaning: I haven’t. Ask at the council’s animal shelter.
  Details:
    any-witnesses:
      speakerRole: staff
      target: Olayı gören oldu mu?
      english: Did anyone see it happen?
      responses:
        - target: Evet, arkadaşım gördü.
          meaning: Yes, my friend did.
        - target: Hayır ama orada kamera vardı.
          meaning: No, but there was a camera there.
    state-incident-time:
      intent: state_incident_time
      target: Olay {day} {time} oldu.
      english: It happened {day} {time}.
      slots: {day: past_day, time: about_time}
      responses:
        - target: O saatin kamera kayıtlarına bakacağız.
          meaning: We’ll check the camera footage for that time.
        - target: Yalnız mıydınız?
          meaning: Were you alone?
          answers:
            - target: Evet, yalnızdım.
              english: Yes, I was.
            - target: Hayır, yanımda biri vardı.
              english: No, someone was with me.
    state-incident-place:
      intent: state_incident_place
      target: Olay {place} yakınında oldu.
      english: It happened near {place}.
      slots: {place: landmark}
      responses:
        - target: Tam yerini haritada gösterin.
          meaning: Show me the exact spot on the map.
        - target: Oraya ekip gönderiyoruz.
          meaning: We’re sending officers there.
    describe-item-colour:
      intent: describe_item_colour
      target: Rengi {colour}.
      english: It’s {colour}.
      slots: {colour: colour}
      responses:
        - target: Fotoğrafı var mı?
          meaning: Do you have a photo of it?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Hayır.
              english: No.
        - target: Markasını da yazın.
          meaning: Write down the make too.
    state-bag-contents:
      intent: state_bag_contents
      target: İçinde {item} vardı.
      english: It had {item} in it.
      slots: {item: bag_content=passport}
      responses:
        - target: Tutanağa ekliyorum.
          meaning: I’ll add it to the report.
        - target: Başka ne vardı?
          meaning: What else was in it?
          answers:
            - target: '{item}.'
              english: '{item}.'
              slots: {item: bag_content=bank_card}
            - target: Başka bir şey yoktu.
              english: Nothing else.
    state-item-value:
      intent: state_item_value
      target: Değeri yaklaşık {amount}.
      english: It’s worth about {amount}.
      slots: {amount: lira_amount=10000}
      responses:
        - target: Faturası var mı?
          meaning: Do you have the receipt?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
        - target: Tamam, öyle yazıyorum.
          meaning: OK, I’ll write that down.
    describe-suspect:
      intent: describe_suspect
      target: Yaklaşık {age} yaşında bir erkekti.
      english: It was a man of about {age}.
      slots: {age: suspect_age}
      responses:
        - target: Görseniz tanır mısınız?
          meaning: Would you recognise him?
          answers:
            - target: Evet, tanırım.
              english: Yes, I would.
            - target: Emin değilim.
              english: I’m not sure.
        - target: Üstünde ne vardı?
          meaning: What was he wearing?
          answers:
            - target: '{colour} bir üst.'
              english: His top was {colour}.
              slots: {colour: colour}
            - target: Hatırlamıyorum.
              english: I don’t remember.
    state-suspect-unseen:
      intent: state_suspect_unseen
      target: Kim olduğunu görmedim.
      english: I didn’t see who it was.
      responses:
        - target: Kameralara bakarız.
          meaning: We’ll check the cameras.
        - target: Ne zaman fark ettiniz?
          meaning: When did you notice?
          answers:
            - target: Az önce.
              english: Just now.
            - target: '{day}.'
              english: '{day}.'
              slots: {day: past_day}
    ask-security-cameras:
      intent: ask_security_cameras
      target: Burada güvenlik kamerası var mı?
      english: Are there security cameras here?
      responses:
        - target: Var, kayıtlara bakacağız.
          meaning: Yes, we’ll look at the recordings.
        - target: Maalesef burada kamera yok.
          meaning: I’m afraid there are no cameras here.
  The report:
    read-and-sign:
      speakerRole: staff
      target: İfadenizi okuyup imzalayın.
      english: Read your statement and sign it.
      responses:
        - target: Önce tercüme edilsin lütfen.
          meaning: Please have it translated first.
        - target: Burada bir yanlış var.
          meaning: There’s a mistake here.
    ask-police-report-copy:
      intent: ask_police_report_copy
      target: Sigortam için tutanağın bir kopyası lazım.
      english: I need a copy of the report for my insurance.
      responses:
        - target: Mühürleyip veriyorum.
          meaning: I’ll stamp it and give it to you.
        - target: Yarın gelip alabilirsiniz.
          meaning: You can collect it tomorrow.
    case-number:
      answerInput: number
      target: Dosya numarası nedir?
      english: What’s the case number?
      responses:
        - target: Tutanağın üstünde yazıyor.
          meaning: It’s written on the report.
        - target: Henüz numara verilmedi.
          meaning: It hasn’t been given a number yet.
    ask-form-help:
      intent: ask_form_help
      target: Bu formu doldurmama yardım eder misiniz?
      english: Could you help me fill in this form?
      responses:
        - target: Tabii, birlikte dolduralım.
          meaning: Of course, let’s fill it in together.
        - target: Biraz bekleyin, arkadaşım yardımcı olacak.
          meaning: Wait a moment; my colleague will help.
    ask-contact-if-found:
      intent: ask_contact_if_found
      target: Bulunursa lütfen bana haber verin.
      english: Please contact me if it’s found.
      responses:
        - target: Telefon numaranızı buraya yazın.
          meaning: Write your phone number here.
        - target: Tamam, bulunursa sizi ararız.
          meaning: All right, we’ll call you if it’s found.
    ask-passport-photos:
      intent: ask_passport_photos
      target: Pasaport için nerede fotoğraf çektirebilirim?
      english: Where can I get passport photos?
      responses:
        - target: Karşıda bir fotoğrafçı var.
          meaning: There’s a photographer’s across the road.
        - target: Çarşıda bulursunuz.
          meaning: You’ll find somewhere in the town centre.
  Being stopped:
    identity-check:
      speakerRole: staff
      target: Kimlik kontrolü, pasaportunuz lütfen.
      english: Identity check. Your passport, please.
      responses:
        - target: Buyurun.
          meaning: Here you are.
        - target: Önce polis kimliğinizi görebilir miyim?
          meaning: May I see your police ID first?
    ask-reason-stopped:
      intent: ask_reason_stopped
      target: Beni neden durdurdunuz?
      english: Why have you stopped me?
      responses:
        - target: Rutin kontrol.
          meaning: It’s a routine check.
        - target: Hız sınırını aştınız.
          meaning: You broke the speed limit.
    state-passport-at-hotel:
      intent: state_passport_at_hotel
      target: Pasaportum otelde.
      english: My passport is at the hotel.
      responses:
        - target: Fotoğrafı ya da başka bir kimliğiniz var mı?
          meaning: Do you have a photo of it, or other ID?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Hayır.
              english: No.
        - target: Yanınızda taşımanız gerekiyor.
          meaning: You have to carry it with you.
    ask-fine-amount:
      intent: ask_fine_amount
      target: Ceza ne kadar?
      english: How much is the fine?
      responses:
        - target: Tutanakta yazıyor, bankadan ödeyebilirsiniz.
          meaning: It’s on the notice; you can pay at a bank.
        - target: Bu sefer sadece uyarıyorum.
          meaning: It’s just a warning this time.
    ask-lawyer:
      intent: ask_lawyer
      target: Bir şey imzalamadan önce avukat istiyorum.
      english: I want a lawyer before I sign anything.
      responses:
        - target: Barodan avukat çağıracağız.
          meaning: We’ll call a lawyer from the bar association.
        - target: Kendi avukatınız var mı?
          meaning: Do you have your own lawyer?
          answers:
            - target: Evet, aramak istiyorum.
              english: Yes, I want to ring them.
            - target: Hayır, konsolosluğuma haber verin.
              english: No, please inform my consulate.
