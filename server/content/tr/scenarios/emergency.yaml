note: >-
  Call 112 for an ambulance, the police, the fire brigade or the coastguard; it is free from any phone.
  Say where you are first, and stay on the line. A hospital’s emergency entrance is marked “Acil”, and
  outside towns the gendarmerie, “Jandarma”, does police work.
sections:
  Getting help:
    help:
      target: İmdat!
      english: Help!
      responses:
        - target: Ne oldu?
          meaning: What’s happened?
        - target: Geliyorum!
          meaning: I’m coming!
    call-ambulance:
      target: Ambulans çağırın!
      english: Call an ambulance!
      responses:
        - target: Hemen arıyorum.
          meaning: I’m ringing now.
        - target: Ambulans yolda.
          meaning: It’s on its way.
    call-police:
      target: Polisi arayın!
      english: Call the police!
      responses:
        - target: Yüz on ikiyi arıyorum.
          meaning: I’m ringing 112.
        - target: Burada kalın.
          meaning: Stay here.
    fire:
      target: Yangın var!
      english: Fire!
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
    need-someone-who-speaks:
      target: İngilizce bilen biri lazım.
      english: I need someone who speaks English.
      responses:
        - target: Hatta kalın.
          meaning: Stay on the line.
        - target: Tercüman bağlıyorum.
          meaning: I’m connecting an interpreter.
    theres-been-accident:
      target: Kaza oldu.
      english: There’s been an accident.
      responses:
        - target: Yaralı var mı?
          meaning: Is anyone hurt?
        - target: Tam nerede?
          meaning: Where exactly?
    someones-drowning-sea:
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
  Medical:
    need-doctor:
      target: Doktora ihtiyacım var.
      english: I need a doctor.
      responses:
        - target: Neyiniz var?
          meaning: What’s wrong?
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
    cant-breathe:
      target: Nefes alamıyorum.
      english: I can’t breathe.
      responses:
        - target: Ambulans çağırıyorum.
          meaning: I’m calling an ambulance.
        - target: İlacınız yanınızda mı?
          meaning: Have you got your medicine?
    chest-pain:
      target: Göğsüm ağrıyor.
      english: I have chest pain.
      responses:
        - target: Oturun, ambulans çağırıyorum.
          meaning: Sit down, I’m calling an ambulance.
        - target: Ne zaman başladı?
          meaning: When did it start?
    theyve-collapsed-wont-wake:
      target: Bayıldı, uyanmıyor.
      english: They’ve collapsed and won’t wake up.
      responses:
        - target: Nefes alıyor mu?
          meaning: Are they breathing?
        - target: Hemen ambulans çağırıyorum.
          meaning: I’m ringing for an ambulance.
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
        - target: Hemen ambulans çağırıyorum.
          meaning: I’m calling an ambulance now.
    im-diabetic:
      target: Şeker hastasıyım.
      english: I’m diabetic.
      responses:
        - target: Şekeriniz mi düştü?
          meaning: Has your blood sugar dropped?
        - target: İnsülin kullanıyor musunuz?
          meaning: Do you use insulin?
    where-hurt:
      speakerRole: staff
      target: Nereniz ağrıyor?
      english: Where does it hurt?
      responses:
        - target: Burası.
          meaning: Here.
        - target: Karnım.
          meaning: My abdomen.
    travel-insurance:
      target: Seyahat sigortam var.
      english: I have travel insurance.
      responses:
        - target: Poliçeyi görebilir miyim?
          meaning: May I see the policy?
        - target: Önce ödemeniz gerekiyor.
          meaning: You need to pay first.
  Police:
    child-missing:
      target: Çocuğum kayboldu.
      english: My child is missing.
      responses:
        - target: Üstünde ne vardı?
          meaning: What were they wearing?
        - target: En son nerede gördünüz?
          meaning: Where did you last see them?
    wallets-been-stolen:
      target: Cüzdanım çalındı.
      english: My wallet’s been stolen.
      responses:
        - target: Karakola gidin.
          meaning: Go to the police station.
        - target: Kartlarınızı kapattırın.
          meaning: Have your cards blocked.
    ive-lost-passport:
      target: Pasaportumu kaybettim.
      english: I’ve lost my passport.
      responses:
        - target: Konsolosluğu arayın.
          meaning: Ring the consulate.
        - target: Fotokopisi var mı?
          meaning: Have you a photocopy?
    leave-alone:
      target: Beni rahat bırakın!
      english: Leave me alone!
      responses:
        - target: Tamam, gidiyorum.
          meaning: OK, I’m going.
        - target: Yardıma ihtiyacınız var mı?
          meaning: Do you need help?
    someones-following:
      target: Biri beni takip ediyor.
      english: Someone’s following me.
      responses:
        - target: İçeri gelin.
          meaning: Come inside.
        - target: Polisi arıyorum.
          meaning: I’m ringing the police.
    ive-been-attacked:
      target: Saldırıya uğradım.
      english: I’ve been attacked.
      responses:
        - target: Yaralı mısınız?
          meaning: Are you hurt?
        - target: Burada güvendesiniz.
          meaning: You’re safe here.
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
        - target: Bu telefonu kullanın.
          meaning: Use this phone.
