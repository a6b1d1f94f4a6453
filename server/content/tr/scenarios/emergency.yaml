note: >-
  Call 112 for an ambulance, the police, the fire brigade or the coastguard; it is free from any phone. Say where you are first, and stay on
  the line. A hospital’s emergency entrance is marked “Acil”, and outside towns the gendarmerie, “Jandarma”, does police work.
sections:
  Getting help:
    help:
      intent: shout_help
      target: İmdat!
      english: Help!
      responses:
        - target: Ne oldu?
          meaning: What’s happened?
          answers:
            - target: Biri yaralandı.
              english: Someone is hurt.
            - target: Saldırıya uğradım.
              english: I’ve been attacked.
            - target: Biri fenalaştı.
              english: Someone has been taken ill.
        - target: Geliyorum!
          meaning: I’m coming!
    call-ambulance:
      intent: call_ambulance
      target: Ambulans çağırın!
      english: Call an ambulance!
      responses:
        - target: Hemen arıyorum.
          meaning: I’m ringing now.
        - target: Ambulans yolda.
          meaning: It’s on its way.
    call-police:
      intent: call_police
      target: Polisi arayın!
      english: Call the police!
      responses:
        - target: Yüz on ikiyi arıyorum.
          meaning: I’m ringing 112.
        - target: Burada kalın.
          meaning: Stay here.
    fire:
      intent: report_fire
      target: Yangın var! İtfaiyeyi arayın!
      english: Fire! Call the fire brigade!
      responses:
        - target: Herkes dışarı!
          meaning: Everybody out!
        - target: İtfaiyeyi arıyorum.
          meaning: I’m calling the fire brigade.
    where-are-you:
      speakerRole: staff
      target: Neredesiniz?
      english: Where are you?
      responses:
        - target: Oteldeyim.
          meaning: I’m at the hotel.
        - target: Bilmiyorum, telefonu birine veriyorum.
          meaning: I don’t know; I’m passing you to someone.
        - target: 'Adres şu: {address}.'
          meaning: The address is {address}.
          slots: {address: address}
    need-someone-who-speaks:
      target: İngilizce bilen biri lazım.
      english: I need someone who speaks English.
      responses:
        - target: Hatta kalın.
          meaning: Stay on the line.
        - target: Tercüman bağlıyorum.
          meaning: I’m connecting an interpreter.
    report-accident:
      intent: report_accident
      target: Kaza oldu. Yaralı var.
      english: There’s been an accident. Someone is hurt.
      responses:
        - target: Kaç yaralı var?
          meaning: How many are hurt?
          answers:
            - target: '{people}.'
              english: '{people}.'
              slots: {people: people_count=1}
            - target: Bilmiyorum.
              english: I don’t know.
        - target: Tam nerede?
          meaning: Where exactly?
          answers:
            - target: 'Adres şu: {address}.'
              english: The address is {address}.
              slots: {address: address}
            - target: '{place} yakınında.'
              english: Near {place}.
              slots: {place: landmark}
            - target: Haritada göstereyim.
              english: I’ll show you on the map.
    someones-drowning-sea:
      intent: report_drowning
      target: Denizde biri boğuluyor!
      english: Someone’s drowning in the sea!
      responses:
        - target: Nerede, gösterin!
          meaning: Where? Show me!
        - target: Cankurtaranı çağırın!
          meaning: Call the lifeguard!
    wheres-earthquake-assembly-point:
      target: Deprem toplanma alanı nerede?
      english: Where’s the earthquake assembly point?
      responses:
        - target: Parkta, beni takip edin.
          meaning: In the park; follow me.
        - target: Binalardan uzak durun.
          meaning: Keep away from buildings.
    ask-emergency-department:
      intent: ask_emergency_department
      target: En yakın acil servis nerede?
      english: Where’s the nearest emergency department?
      responses:
        - target: Devlet hastanesinde, çok yakın.
          meaning: At the state hospital, very close.
        - target: Uzak, ambulans çağıralım.
          meaning: It’s far; let’s call an ambulance.
    state-emergency-location:
      intent: state_emergency_location
      target: 'Şu adresteyiz: {address}.'
      english: 'We’re at this address: {address}.'
      slots: {address: address}
      responses:
        - target: Ekip yola çıktı, oradan ayrılmayın.
          meaning: A team is on its way; stay where you are.
        - target: Yakınınızda ne var?
          meaning: What’s near you?
          answers:
            - target: '{place} yakınındayız.'
              english: We’re near {place}.
              slots: {place: landmark}
            - target: Telefonu birine veriyorum.
              english: I’m passing the phone to someone.
    ask-use-phone:
      intent: ask_use_phone
      target: Telefonunuzu kullanabilir miyim? Acil bir durum.
      english: May I use your phone? It’s an emergency.
      responses:
        - target: Tabii, alın.
          meaning: Of course, take it.
        - target: Numarayı söyleyin, ben arayayım.
          meaning: Tell me the number and I’ll ring.
  Life at risk:
    report-not-breathing:
      intent: report_not_breathing
      target: Biri nefes almıyor!
      english: Someone isn’t breathing!
      responses:
        - target: Yüz on ikiyi arıyorum!
          meaning: I’m ringing 112!
        - target: Hemen kalp masajına başlayın!
          meaning: Start chest compressions now!
    ask-defibrillator:
      intent: ask_defibrillator
      target: Defibrilatör, şok cihazı getirin!
      english: Get a defibrillator!
      responses:
        - target: Hemen getiriyorum!
          meaning: I’m getting it now!
        - target: Burada yok, kalp masajına devam edin!
          meaning: There isn’t one here; keep doing compressions!
    report-choking:
      intent: report_choking
      target: Birinin boğazına bir şey kaçtı, boğuluyor!
      english: Someone is choking!
      responses:
        - target: Öksüremiyorsa öne eğip sırtına vurun!
          meaning: If they can’t cough, lean them forward and slap their back!
        - target: Öksürebiliyor mu?
          meaning: Can they cough?
          answers:
            - target: Evet, öksürüyor.
              english: Yes, they’re coughing.
            - target: Hayır, nefes alamıyor!
              english: No, they can’t breathe!
    report-stroke:
      intent: report_stroke
      target: Galiba felç geçiriyor.
      english: I think they’re having a stroke.
      responses:
        - target: Hemen ambulans çağırıyorum.
          meaning: I’m calling an ambulance now.
        - target: Ne zaman başladı?
          meaning: When did it start?
          answers:
            - target: '{minutes} önce.'
              english: '{minutes} ago.'
              slots: {minutes: minute_count}
            - target: Az önce.
              english: Just now.
            - target: Bilmiyorum.
              english: I don’t know.
    report-seizure:
      intent: report_seizure
      target: Biri nöbet geçiriyor.
      english: Someone is having a seizure.
      responses:
        - target: Başını koruyun, ağzına bir şey koymayın.
          meaning: Protect their head and put nothing in their mouth.
        - target: Sara hastası mı?
          meaning: Do they have epilepsy?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, ilk kez oluyor.
              english: No, it’s the first time.
            - target: Bilmiyorum.
              english: I don’t know.
    report-anaphylaxis:
      intent: report_anaphylaxis
      target: Bu ağır bir alerjik reaksiyon. Adrenalin lazım.
      english: It’s a severe allergic reaction. We need adrenaline.
      responses:
        - target: Ambulans çağırıyorum.
          meaning: I’m calling an ambulance.
        - target: Adrenalin iğnesi var mı?
          meaning: Is there an adrenaline pen?
          answers:
            - target: Evet, çantada.
              english: Yes, in the bag.
            - target: Yok, ambulans çağırın!
              english: No, call an ambulance!
    locate-adrenaline-pen:
      intent: locate_adrenaline_pen
      target: Adrenalin iğnem çantamda.
      english: My adrenaline pen is in my bag.
      responses:
        - target: Buldum, buyurun.
          meaning: I’ve found it; here.
        - target: Nereye yapayım?
          meaning: Where do I inject it?
          answers:
            - target: Uyluğumun dış yanına.
              english: Into the outer side of my thigh.
            - target: Bana verin, ben yaparım.
              english: Give it to me; I’ll do it.
    report-heavy-bleeding:
      intent: report_heavy_bleeding
      target: Biri çok kan kaybediyor.
      english: Someone is bleeding heavily.
      responses:
        - target: Yaraya sıkıca bastırın.
          meaning: Press firmly on the wound.
        - target: Ambulans çağırıyorum.
          meaning: I’m calling an ambulance.
    report-poisoning:
      intent: report_poisoning
      target: Çocuğum zehirli bir şey yuttu.
      english: My child has swallowed something poisonous.
      responses:
        - target: Kusturmayın, yüz on ikiyi arıyorum.
          meaning: Don’t make them vomit; I’m ringing 112.
        - target: Ne yuttu?
          meaning: What did they swallow?
          answers:
            - target: Bunu, kutusu burada.
              english: This; here’s the packet.
            - target: Bilmiyorum.
              english: I don’t know.
    cant-breathe:
      intent: report_cannot_breathe
      target: Nefes alamıyorum.
      english: I can’t breathe.
      responses:
        - target: Ambulans çağırıyorum.
          meaning: I’m calling an ambulance.
        - target: İlacınız yanınızda mı?
          meaning: Have you got your medicine?
          answers:
            - target: Evet, çantamda.
              english: Yes, in my bag.
            - target: Hayır, yanımda değil.
              english: No, I don’t have it with me.
    report-chest-pain:
      intent: report_chest_pain
      target: Göğsüm çok şiddetli ağrıyor.
      english: I have severe chest pain.
      responses:
        - target: Oturun, ambulans çağırıyorum.
          meaning: Sit down, I’m calling an ambulance.
        - target: Ne zaman başladı?
          meaning: When did it start?
          answers:
            - target: Az önce.
              english: Just now.
            - target: '{minutes} önce.'
              english: '{minutes} ago.'
              slots: {minutes: minute_count}
    theyve-collapsed-wont-wake:
      intent: report_unconscious
      target: Bayıldı, uyanmıyor.
      english: They’ve collapsed and won’t wake up.
      responses:
        - target: Nefes alıyor mu?
          meaning: Are they breathing?
          answers:
            - target: Evet, nefes alıyor.
              english: Yes, they’re breathing.
            - target: Hayır, nefes almıyor!
              english: No, they aren’t breathing!
            - target: Emin değilim.
              english: I’m not sure.
        - target: Hemen ambulans çağırıyorum.
          meaning: I’m ringing for an ambulance.
  Medical:
    need-doctor:
      intent: need_doctor
      target: Doktora ihtiyacım var.
      english: I need a doctor.
      responses:
        - target: Neyiniz var?
          meaning: What’s wrong?
          answers:
            - target: Çok ağrım var.
              english: I’m in a lot of pain.
            - target: Yaralandım.
              english: I’m injured.
            - target: '{symptom}.'
              english: I have {symptom}.
              slots: {symptom: my_symptom=fever}
        - target: Acile gidelim.
          meaning: Let’s go to A&E.
    wheres-nearest-hospital:
      target: En yakın hastane nerede?
      english: Where’s the nearest hospital?
      responses:
        - target: Taksiyle beş dakika.
          meaning: Five minutes by taxi.
        - target: Ben götürürüm.
          meaning: I’ll take you.
    bleeding-wont-stop:
      target: Kanama durmuyor.
      english: The bleeding won’t stop.
      responses:
        - target: Üstüne sıkıca bastırın.
          meaning: Press on it firmly.
        - target: Yardım geliyor.
          meaning: Help is coming.
    having-severe-allergic-reaction:
      target: Ağır alerjik reaksiyon geçiriyorum.
      english: I’m having a severe allergic reaction.
      responses:
        - target: Adrenalin iğneniz var mı?
          meaning: Have you an adrenaline pen?
          answers:
            - target: Evet, çantamda.
              english: Yes, in my bag.
            - target: Yok, ambulans çağırın!
              english: No, call an ambulance!
        - target: Hemen ambulans çağırıyorum.
          meaning: I’m calling an ambulance now.
    im-diabetic:
      intent: state_diabetes
      target: Şeker hastasıyım.
      english: I’m diabetic.
      responses:
        - target: Şekeriniz mi düştü?
          meaning: Has your blood sugar dropped?
          answers:
            - target: Evet, şekerli bir şey verin.
              english: Yes, give me something sugary.
            - target: Hayır, yükseldi.
              english: No, it’s gone up.
            - target: Bilmiyorum.
              english: I don’t know.
        - target: İnsülin kullanıyor musunuz?
          meaning: Do you use insulin?
          answers:
            - target: Evet, kullanıyorum.
              english: Yes, I do.
            - target: Hayır, kullanmıyorum.
              english: No, I don’t.
    where-hurt:
      speakerRole: staff
      target: Nereniz ağrıyor?
      english: Where does it hurt?
      responses:
        - target: Burası.
          meaning: Here.
        - target: Karnım.
          meaning: My abdomen.
        - target: '{part} ağrıyor.'
          meaning: '{part} hurts.'
          slots: {part: my_body_part=head}
    travel-insurance:
      target: Seyahat sigortam var.
      english: I have travel insurance.
      responses:
        - target: Poliçeyi görebilir miyim?
          meaning: May I see the policy?
          answers:
            - target: Tabii, buyurun.
              english: Of course, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
        - target: Önce ödemeniz gerekiyor.
          meaning: You need to pay first.
    report-asthma-attack:
      intent: report_asthma_attack
      target: Astım krizi geçiriyorum. Astım spreyim lazım.
      english: I’m having an asthma attack. I need my inhaler.
      responses:
        - target: Dik oturun, ambulans çağırıyorum.
          meaning: Sit upright; I’m calling an ambulance.
        - target: Spreyiniz nerede?
          meaning: Where’s your inhaler?
          answers:
            - target: Çantamda.
              english: In my bag.
            - target: Yanımda değil.
              english: I don’t have it with me.
    report-low-blood-sugar:
      intent: report_low_blood_sugar
      target: Şeker hastasıyım, şekerim düştü. Şekerli bir şey lazım.
      english: I have diabetes and my blood sugar is low. I need something sugary.
      responses:
        - target: Oturun, meyve suyu getiriyorum.
          meaning: Sit down; I’m getting fruit juice.
        - target: Buyurun, kesme şeker.
          meaning: Here are some sugar cubes.
    report-fall:
      intent: report_fall
      target: Düştüm, kalkamıyorum.
      english: I’ve fallen and can’t get up.
      responses:
        - target: Kıpırdamayın, yardım çağırıyorum.
          meaning: Don’t move; I’m calling for help.
        - target: Başınızı çarptınız mı?
          meaning: Did you hit your head?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır.
              english: No.
            - target: Hatırlamıyorum.
              english: I don’t remember.
    report-pregnancy-emergency:
      intent: report_pregnancy_emergency
      target: Hamileyim, acil yardıma ihtiyacım var.
      english: I’m pregnant and need urgent help.
      responses:
        - target: Hemen ambulans çağırıyorum.
          meaning: I’m calling an ambulance now.
        - target: Kanamanız ya da sancınız var mı?
          meaning: Do you have bleeding or contractions?
          answers:
            - target: Kanamam var.
              english: I’m bleeding.
            - target: Sancım var.
              english: I’m having contractions.
            - target: Suyum geldi.
              english: My waters have broken.
    chest-pain:
      target: Göğsüm ağrıyor.
      english: I have chest pain.
      responses:
        - target: Oturun, ambulans çağırıyorum.
          meaning: Sit down, I’m calling an ambulance.
        - target: Ne zaman başladı?
          meaning: When did it start?
          answers:
            - target: Az önce.
              english: Just now.
            - target: '{minutes} önce.'
              english: '{minutes} ago.'
              slots: {minutes: minute_count}
  Danger:
    say-do-not-touch:
      intent: say_do_not_touch
      target: Bana dokunmayın!
      english: Don’t touch me!
      responses:
        - target: Tamam, özür dilerim.
          meaning: OK, I’m sorry.
        - target: Rahat bırakın, polis çağırıyorum!
          meaning: Leave them alone; I’m calling the police!
    shout-thief:
      intent: shout_thief
      target: Hırsız var! Yakalayın!
      english: Stop, thief!
      responses:
        - target: Polisi arıyorum!
          meaning: I’m ringing the police!
        - target: Ne tarafa kaçtı?
          meaning: Which way did they run?
          answers:
            - target: Şu tarafa!
              english: That way!
            - target: Görmedim.
              english: I didn’t see.
    leave-alone:
      intent: say_leave_me_alone
      target: Beni rahat bırakın!
      english: Leave me alone!
      responses:
        - target: Tamam, gidiyorum.
          meaning: OK, I’m going.
        - target: Yardıma ihtiyacınız var mı?
          meaning: Do you need help?
          answers:
            - target: Evet, polisi arayın.
              english: Yes, call the police.
            - target: Hayır, iyiyim.
              english: No, I’m all right.
    someones-following:
      intent: report_being_followed
      target: Biri beni takip ediyor.
      english: Someone’s following me.
      responses:
        - target: İçeri gelin.
          meaning: Come inside.
        - target: Polisi arıyorum.
          meaning: I’m ringing the police.
    ive-been-attacked:
      intent: report_assault
      target: Saldırıya uğradım.
      english: I’ve been attacked.
      responses:
        - target: Yaralı mısınız?
          meaning: Are you hurt?
          answers:
            - target: Evet, ambulans çağırın!
              english: Yes, call an ambulance!
            - target: Hayır, yaralı değilim.
              english: No, I’m not hurt.
        - target: Burada güvendesiniz.
          meaning: You’re safe here.
    theres-been-accident:
      target: Kaza oldu.
      english: There’s been an accident.
      responses:
        - target: Yaralı var mı?
          meaning: Is anyone hurt?
          answers:
            - target: Evet, ambulans çağırın!
              english: Yes, call an ambulance!
            - target: Hayır, yaralı yok.
              english: No, nobody is hurt.
            - target: Bilmiyorum.
              english: I don’t know.
        - target: Tam nerede?
          meaning: Where exactly?
          answers:
            - target: 'Adres şu: {address}.'
              english: The address is {address}.
              slots: {address: address}
            - target: '{place} yakınında.'
              english: Near {place}.
              slots: {place: landmark}
    shout-warning:
      intent: shout_warning
      target: Dikkat!
      english: Look out!
      responses:
        - target: Sağ olun, görmemiştim!
          meaning: Thanks, I hadn’t seen it!
        - target: Ne oldu?
          meaning: What’s happened?
          answers:
            - target: Orası tehlikeli!
              english: It’s dangerous there!
            - target: Araba geliyor!
              english: There’s a car coming!
    ask-person-ok:
      intent: ask_person_ok
      target: İyi misiniz? Yardım lazım mı?
      english: Are you all right? Do you need help?
      responses:
        - target: İyiyim, sağ olun.
          meaning: I’m fine, thanks.
        - target: İyi değilim, ambulans çağırın.
          meaning: I’m not all right. Call an ambulance.
    ask-stay-for-safety:
      intent: ask_stay_for_safety
      isWidgetEligible: false
      target: Kendimi güvende hissetmiyorum. Burada, yanınızda kalabilir miyim?
      english: I don’t feel safe. Can I stay here with you?
      responses:
        - target: Tabii, burada kalın.
          meaning: Of course, stay here.
        - target: Polisi arayayım mı?
          meaning: Shall I call the police?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
    ask-evacuation-route:
      intent: ask_evacuation_route
      target: Burayı boşaltmamız gerekiyor mu? Nereye gidelim?
      english: Do we need to evacuate? Where should we go?
      responses:
        - target: Evet, hemen çıkın. Beni takip edin.
          meaning: Yes, leave now. Follow me.
        - target: Şimdilik burada kalın.
          meaning: Stay here for now.
  Police:
    child-missing:
      target: Çocuğum kayboldu.
      english: My child is missing.
      responses:
        - target: Üstünde ne vardı?
          meaning: What were they wearing?
          answers:
            - target: '{colour} bir üst giyiyordu.'
              english: Their top was {colour}.
              slots: {colour: colour=red}
            - target: Fotoğrafını göstereyim.
              english: I’ll show you a photo.
        - target: En son nerede gördünüz?
          meaning: Where did you last see them?
          answers:
            - target: Tam burada.
              english: Right here.
            - target: '{place} yakınında.'
              english: Near {place}.
              slots: {place: landmark}
    wallets-been-stolen:
      intent: report_stolen_item
      target: '{item} çalındı.'
      english: Someone has stolen {item}.
      slots: {item: my_belonging}
      responses:
        - target: Karakola gidin.
          meaning: Go to the police station.
        - target: Hemen polisi arayalım.
          meaning: Let’s ring the police now.
    ive-lost-passport:
      intent: report_lost_item
      target: '{item} kaybettim.'
      english: I’ve lost {item}.
      slots: {item: my_belonging_object}
      responses:
        - target: Karakola bildirin.
          meaning: Report it at the police station.
        - target: Nerede oldu?
          meaning: Where did it happen?
          answers:
            - target: '{place} yakınında.'
              english: Near {place}.
              slots: {place: landmark}
            - target: Hatırlamıyorum.
              english: I don’t remember.
    police-report:
      target: Tutanak tutturmak istiyorum.
      english: I’d like to file a police report.
      responses:
        - target: İfadenizi alalım.
          meaning: We’ll take your statement.
        - target: Tercümanı bekleyelim.
          meaning: Let’s wait for the interpreter.
    want-ring-consulate:
      target: Konsolosluğumu aramak istiyorum.
      english: I want to ring my consulate.
      responses:
        - target: Hangi ülke?
          meaning: Which country?
          answers:
            - target: '{country} geliyorum.'
              english: I’m {country}.
              slots: {country: from_country}
            - target: Pasaportum burada.
              english: Here’s my passport.
        - target: Bu telefonu kullanın.
          meaning: Use this phone.
    report-missing-son:
      intent: report_missing_son
      target: Oğlumu bulamıyorum.
      english: I can’t find my son.
      responses:
        - target: Hemen anons yaptıralım.
          meaning: Let’s have an announcement made now.
        - target: Kaç yaşında?
          meaning: How old is he?
          answers:
            - target: '{age} yaşında.'
              english: Aged {age}.
              slots: {age: child_age}
            - target: Fotoğrafını göstereyim.
              english: I’ll show you his photo.
    report-missing-daughter:
      intent: report_missing_daughter
      target: Kızımı bulamıyorum.
      english: I can’t find my daughter.
      responses:
        - target: Hemen güvenliğe haber veriyorum.
          meaning: I’m telling security now.
        - target: Kaç yaşında?
          meaning: How old is she?
          answers:
            - target: '{age} yaşında.'
              english: Aged {age}.
              slots: {age: child_age}
            - target: Fotoğrafını göstereyim.
              english: I’ll show you her photo.
    contact-embassy:
      intent: contact_embassy
      target: Büyükelçiliğime ulaşmam gerekiyor.
      english: I need to contact my embassy.
      responses:
        - target: Numarasını bulalım.
          meaning: Let’s find the number.
        - target: Büyükelçilik Ankara’da, konsolosluğu arayalım.
          meaning: The embassy is in Ankara; let’s ring the consulate.
