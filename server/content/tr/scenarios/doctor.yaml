note: >-
  A state hospital is a “devlet hastanesi” and a private one an “özel hastane”; the emergency entrance is marked “Acil”. European and UK
  health cards are not valid in Turkey, so bring your passport and insurance details and expect to pay. Ask the price first at a private
  clinic, and keep every report and receipt. In an emergency, call 112.
sections:
  Reception:
    do-you-have-appointment:
      speakerRole: staff
      target: Randevunuz var mı?
      english: Do you have an appointment?
      responses:
        - target: Var, {time}.
          meaning: Yes, {time}.
          slots: {time: at_time=10:00}
        - target: Yok, bekleyebilirim.
          meaning: No, I can wait.
    passport-and-insurance:
      speakerRole: staff
      target: Pasaportunuzu ve sigorta belgenizi alabilir miyim?
      english: May I have your passport and insurance document?
      responses:
        - target: Buyurun, ikisi de burada.
          meaning: Here are both.
        - target: Sigortam yok, kendim ödeyeceğim.
          meaning: I have no insurance; I’ll pay myself.
    book-doctor-appointment:
      intent: book_doctor_appointment
      target: Mümkün olan en erken randevuyu almak istiyorum.
      english: I’d like an appointment as soon as possible.
      responses:
        - target: Bugün saat üçte boşluk var.
          meaning: There’s a slot at three today.
        - target: Şikâyetiniz nedir?
          meaning: What’s the trouble?
          answers:
            - target: '{symptom}.'
              english: I have {symptom}.
              slots: {symptom: my_symptom=fever}
            - target: '{part} ağrıyor.'
              english: '{part} hurts.'
              slots: {part: my_body_part}
    ask-english-speaking-doctor:
      intent: ask_english_speaking_doctor
      target: İngilizce bilen doktor var mı?
      english: Is there a doctor who speaks English?
      responses:
        - target: Var, biraz bekleteceğim.
          meaning: Yes, there’ll be a short wait.
        - target: Yok ama tercüman çağırabiliriz.
          meaning: No, but we can call an interpreter.
    ask-female-doctor:
      intent: ask_female_doctor
      target: Kadın doktora muayene olabilir miyim?
      english: Could I see a female doctor?
      responses:
        - target: Tabii, ayarlayalım.
          meaning: Of course, we’ll arrange it.
        - target: Şu an kadın doktor yok, hemşire yanınızda olur.
          meaning: There’s no female doctor now; a nurse will be with you.
    ask-doctor-visit:
      intent: ask_doctor_visit
      target: Otelime doktor gelebilir mi?
      english: Can a doctor come to my hotel?
      responses:
        - target: Gelebilir, adresiniz nedir?
          meaning: Yes. What’s your address?
          answers:
            - target: 'Adres şu: {address}.'
              english: The address is {address}.
              slots: {address: address}
            - target: Konum göndereyim.
              english: I’ll send my location.
        - target: Hayır, buraya gelmeniz gerekiyor.
          meaning: No, you need to come here.
    state-urgent-case:
      intent: state_urgent_case
      target: Durum acil.
      english: It’s urgent.
      responses:
        - target: Sizi hemen içeri alıyoruz.
          meaning: We’ll take you in now.
        - target: Doğrudan acil servise gidin.
          meaning: Go straight to the emergency department.
    present-health-insurance:
      intent: present_health_insurance
      target: Sağlık sigortamın bilgileri burada.
      english: Here are my health insurance details.
      responses:
        - target: Sigortanızdan onay isteyeceğiz.
          meaning: We’ll ask your insurer for approval.
        - target: Önce ödeyip sonra sigortadan alacaksınız.
          meaning: You’ll pay first and claim it back later.
    ask-consultation-cost:
      intent: ask_consultation_cost
      target: Muayene ücreti ne kadar?
      english: How much is the consultation?
      responses:
        - target: Üç bin lira, tahliller hariç.
          meaning: Three thousand lira, not including tests.
        - target: Vezneden öğrenebilirsiniz.
          meaning: The cashier’s desk can tell you.
  Symptoms:
    whats-the-matter:
      speakerRole: staff
      target: Geçmiş olsun, neyiniz var?
      english: Sorry you’re unwell. What’s the matter?
      responses:
        - target: '{part} ağrıyor.'
          meaning: '{part} hurts.'
          slots: {part: my_body_part}
        - target: '{symptom}.'
          meaning: I have {symptom}.
          slots: {symptom: my_symptom=fever}
    report-unwell:
      intent: report_unwell
      target: Kendimi iyi hissetmiyorum.
      english: I feel unwell.
      responses:
        - target: Önce tansiyonunuzu ölçelim.
          meaning: Let’s take your blood pressure first.
        - target: Ne zamandır böyle?
          meaning: How long has it been like this?
          answers:
            - target: '{since}.'
              english: '{since}.'
              slots: {since: since}
            - target: Emin değilim.
              english: I’m not sure.
    report-pain-here:
      intent: report_pain_here
      target: Burası ağrıyor.
      english: It hurts here.
      responses:
        - target: Bastırınca artıyor mu?
          meaning: Is it worse when I press?
          answers:
            - target: Evet, artıyor.
              english: Yes, it’s worse.
            - target: Hayır, aynı.
              english: No, it’s the same.
        - target: Uzanın, muayene edeyim.
          meaning: Lie down and I’ll examine you.
    report-body-part-pain:
      intent: report_body_part_pain
      target: '{part} ağrıyor.'
      english: '{part} hurts.'
      slots: {part: my_body_part}
      responses:
        - target: Ağrı ne kadar şiddetli?
          meaning: How bad is the pain?
          answers:
            - target: Hafif.
              english: Mild.
            - target: Orta şiddette.
              english: Moderate.
            - target: Dayanılmaz.
              english: Unbearable.
        - target: Tam yerini gösterin.
          meaning: Show me exactly where.
    report-symptom:
      intent: report_symptom
      target: '{symptom}.'
      english: I have {symptom}.
      slots: {symptom: my_symptom=fever}
      responses:
        - target: Ne zamandan beri?
          meaning: Since when?
          answers:
            - target: '{since}.'
              english: '{since}.'
              slots: {since: since}
            - target: Emin değilim.
              english: I’m not sure.
        - target: Bunun için ilaç kullandınız mı?
          meaning: Have you used any medicine for it?
          answers:
            - target: '{medicine} kullandım.'
              english: I’ve taken {medicine}.
              slots: {medicine: taken_medicine=paracetamol}
            - target: Hayır.
              english: No.
    state-symptom-duration:
      intent: state_symptom_duration
      target: '{since} böyleyim.'
      english: I’ve been like this {since}.
      slots: {since: since}
      responses:
        - target: Kötüye gidiyor mu?
          meaning: Is it getting worse?
          answers:
            - target: Evet, kötüleşiyor.
              english: Yes, it’s getting worse.
            - target: Hayır, aynı.
              english: No, it’s the same.
        - target: Kan tahlili yapalım.
          meaning: Let’s do a blood test.
    report-vomiting:
      intent: report_vomiting
      target: Sürekli kusuyorum.
      english: I keep vomiting.
      responses:
        - target: Su içebiliyor musunuz?
          meaning: Can you drink water?
          answers:
            - target: Evet, azar azar.
              english: Yes, a little at a time.
            - target: Hayır, hemen çıkarıyorum.
              english: No, it comes straight back up.
        - target: Serum takacağız.
          meaning: We’ll put you on a drip.
    report-dizziness:
      intent: report_dizziness
      target: Başım dönüyor.
      english: I feel dizzy.
      responses:
        - target: Oturun, ayağa kalkmayın.
          meaning: Sit down and don’t get up.
        - target: Hiç bayıldınız mı?
          meaning: Have you fainted at all?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır.
              english: No.
    report-heatstroke:
      intent: report_heatstroke
      target: Galiba sıcak çarptı.
      english: I think it’s heatstroke.
      responses:
        - target: Hemen serinletmemiz lazım.
          meaning: We need to cool you down at once.
        - target: Güneşte ne kadar kaldınız?
          meaning: How long were you in the sun?
          answers:
            - target: '{hours}.'
              english: '{hours}.'
              slots: {hours: hour_count=3}
            - target: Bütün gün.
              english: All day.
    report-baby-not-drinking:
      intent: report_baby_not_drinking
      target: Bebeğim hasta, hiçbir şey içmiyor.
      english: My baby is ill and won’t drink.
      responses:
        - target: Hemen çocuk doktoruna alalım.
          meaning: We’ll take you to the paediatrician now.
        - target: En son ne zaman bezini ıslattı?
          meaning: When was the last wet nappy?
          answers:
            - target: '{hours} önce.'
              english: '{hours} ago.'
              slots: {hours: hour_count=6}
            - target: Dün.
              english: Yesterday.
    report-panic-attack:
      intent: report_panic_attack
      target: Panik atak geçiriyorum.
      english: I’m having a panic attack.
      responses:
        - target: Yanınızdayım, yavaş nefes alın.
          meaning: I’m with you; breathe slowly.
        - target: Daha önce oldu mu?
          meaning: Has it happened before?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, ilk kez.
              english: No, it’s the first time.
  Injuries:
    report-possible-fracture:
      intent: report_possible_fracture
      target: Galiba kırıldı.
      english: I think it’s broken.
      responses:
        - target: Oynatmayın, röntgen çekelim.
          meaning: Don’t move it; we’ll take an X-ray.
        - target: Nasıl oldu?
          meaning: How did it happen?
          answers:
            - target: Düştüm.
              english: I fell.
            - target: Trafik kazasında.
              english: In a road accident.
    report-twisted-ankle:
      intent: report_twisted_ankle
      target: Ayak bileğim burkuldu.
      english: I’ve twisted my ankle.
      responses:
        - target: Üstüne basabiliyor musunuz?
          meaning: Can you put weight on it?
          answers:
            - target: Zor basıyorum.
              english: Only with difficulty.
            - target: Hiç basamıyorum.
              english: Not at all.
        - target: Buz koyup saracağız.
          meaning: We’ll ice it and bandage it.
    report-head-injury:
      intent: report_head_injury
      target: Başımı çarptım.
      english: I hit my head.
      responses:
        - target: Bayılma ya da kusma oldu mu?
          meaning: Did you pass out or vomit?
          answers:
            - target: Bayıldım.
              english: I passed out.
            - target: Kustum.
              english: I vomited.
            - target: İkisi de olmadı.
              english: Neither.
        - target: Tomografi çekmemiz gerekiyor.
          meaning: We need to do a CT scan.
    report-cut:
      intent: report_cut
      target: Yanlışlıkla bir yerimi kestim.
      english: I’ve cut myself by accident.
      responses:
        - target: Dikiş atmamız gerekiyor.
          meaning: It needs stitches.
        - target: Son tetanos aşınız ne zamandı?
          meaning: When was your last tetanus jab?
          answers:
            - target: Son beş yıl içinde.
              english: Within the last five years.
            - target: Beş yıldan fazla oldu.
              english: More than five years ago.
            - target: Hatırlamıyorum.
              english: I don’t remember.
    report-burn:
      intent: report_burn
      target: Bir yerimi yaktım.
      english: I’ve burnt myself.
      responses:
        - target: Soğutup pansuman yapacağız.
          meaning: We’ll cool it and dress it.
        - target: Neyle yandı?
          meaning: What burnt it?
          answers:
            - target: Kaynar suyla.
              english: Boiling water.
            - target: Sıcak bir şeye değdim.
              english: I touched something hot.
    report-dog-bite:
      intent: report_dog_bite
      target: Beni köpek ısırdı.
      english: I’ve been bitten by a dog.
      responses:
        - target: Kuduz aşısına bugün başlamamız gerekiyor.
          meaning: We need to start rabies jabs today.
        - target: Sokak köpeği miydi?
          meaning: Was it a stray?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, sahipliydi.
              english: No, it had an owner.
            - target: Bilmiyorum.
              english: I don’t know.
    report-tick-bite:
      intent: report_tick_bite
      target: Beni kene ısırdı.
      english: I’ve been bitten by a tick.
      responses:
        - target: Kene hâlâ üstünüzde mi?
          meaning: Is the tick still attached?
          answers:
            - target: Evet, burada.
              english: Yes, here.
            - target: Hayır, çıkardım.
              english: No, I removed it.
        - target: Önümüzdeki haftalarda ateş ya da döküntü olursa hemen hastaneye gidin.
          meaning: If you get a fever or a rash in the coming weeks, go straight to hospital.
  Medical history:
    any-chronic-illness:
      speakerRole: staff
      target: Kronik bir hastalığınız var mı?
      english: Do you have any long-term illness?
      responses:
        - target: '{condition}.'
          meaning: I have {condition}.
          slots: {condition: condition=asthma}
        - target: Hayır, yok.
          meaning: No, none.
    state-condition:
      intent: state_condition
      target: '{condition}.'
      english: I have {condition}.
      slots: {condition: condition}
      responses:
        - target: Dosyanıza yazıyorum.
          meaning: I’ll put it in your notes.
        - target: Bunun için ilaç kullanıyor musunuz?
          meaning: Do you take medicine for it?
          answers:
            - target: '{medicine} kullanıyorum.'
              english: I take {medicine}.
              slots: {medicine: taken_medicine}
            - target: Hayır.
              english: No.
    state-pregnancy:
      intent: state_pregnancy
      target: '{weeks} haftalık hamileyim.'
      english: I’m {weeks} weeks pregnant.
      slots: {weeks: pregnancy_weeks}
      responses:
        - target: Kadın doğum uzmanı da görsün.
          meaning: An obstetrician should see you too.
        - target: Kanama ya da ağrı var mı?
          meaning: Is there any bleeding or pain?
          answers:
            - target: Kanama var.
              english: There’s bleeding.
            - target: Ağrı var.
              english: There’s pain.
            - target: İkisi de yok.
              english: Neither.
    state-regular-medicine:
      intent: state_regular_medicine
      target: Her gün {medicine} kullanıyorum.
      english: I take {medicine} every day.
      slots: {medicine: taken_medicine=metformin}
      responses:
        - target: Dozu nedir?
          meaning: What’s the dose?
          answers:
            - target: Kutusunu göstereyim.
              english: I’ll show you the packet.
            - target: Yazayım.
              english: I’ll write it down.
        - target: Tamam, tedaviyi ona göre ayarlarız.
          meaning: OK, we’ll take that into account in your treatment.
    state-medicine-allergy:
      intent: state_medicine_allergy
      target: '{medicine} alerjim var.'
      english: I’m allergic to {medicine}.
      slots: {medicine: allergy_medicine}
      responses:
        - target: Not aldım, onu kullanmayacağız.
          meaning: I’ve noted it; we won’t use that.
        - target: Nasıl bir reaksiyon oluyor?
          meaning: What reaction do you get?
          answers:
            - target: Döküntü oluyor.
              english: I get a rash.
            - target: Boğazım şişiyor, nefes alamıyorum.
              english: My throat swells and I can’t breathe.
            - target: Emin değilim.
              english: I’m not sure.
    state-no-allergies:
      intent: state_no_allergies
      target: Bildiğim bir alerjim yok.
      english: I have no allergies that I know of.
      responses:
        - target: Tamam, not ediyorum.
          meaning: OK, I’ll note that.
        - target: Bir reaksiyon olursa hemen söyleyin.
          meaning: Tell us at once if you have a reaction.
  Treatment:
    breathe-deeply:
      speakerRole: staff
      target: Derin nefes alın ve tutun.
      english: Breathe in deeply and hold it.
      responses:
        - target: Böyle mi?
          meaning: Like this?
        - target: Nefes alınca acıyor.
          meaning: It hurts when I breathe in.
    ask-condition-serious:
      intent: ask_condition_serious
      target: Ciddi bir şey mi?
      english: Is it serious?
      responses:
        - target: Ciddi görünmüyor.
          meaning: It doesn’t look serious.
        - target: Sonuçları görmeden bir şey diyemem.
          meaning: I can’t say until I see the results.
    ask-contagious:
      intent: ask_contagious
      target: Bulaşıcı mı?
      english: Is it contagious?
      responses:
        - target: Evet, başkalarından uzak durun.
          meaning: Yes, keep away from other people.
        - target: Hayır, bulaşmaz.
          meaning: No, it isn’t.
    ask-hospital-needed:
      intent: ask_hospital_needed
      target: Hastaneye gitmem gerekiyor mu?
      english: Do I need to go to hospital?
      responses:
        - target: Evet, sizi sevk ediyorum.
          meaning: Yes, I’m referring you.
        - target: Şimdilik gerek yok, kötüleşirse gidin.
          meaning: Not for now; go if it gets worse.
    ask-fit-to-fly:
      intent: ask_fit_to_fly
      target: Uçağa binmem güvenli mi?
      english: Is it safe for me to fly?
      responses:
        - target: Evet, uçabilirsiniz.
          meaning: Yes, you can fly.
        - target: Hayır, uçuşunuzu erteleyin.
          meaning: No, postpone your flight.
    ask-new-prescription:
      intent: ask_new_prescription
      target: Bana {medicine} için reçete yazar mısınız?
      english: Could you write me a prescription for {medicine}?
      slots: {medicine: medicine=insulin}
      responses:
        - target: Yazıyorum, bu kodu eczaneye verin.
          meaning: I’ll write it; give this code to the pharmacy.
        - target: Bunu uzman doktorun yazması gerekiyor.
          meaning: A specialist has to prescribe that.
    when-test-results:
      answerInput: time
      target: Sonuçlar saat kaçta çıkar?
      english: What time will the results be ready?
      responses:
        - target: Dört gibi çıkar.
          meaning: At about four.
        - target: Yarın sabah alabilirsiniz.
          meaning: You can collect them tomorrow morning.
    ask-contact-family:
      intent: ask_contact_family
      target: Lütfen ailemi arayın.
      english: Please call my family.
      responses:
        - target: Numarası nedir?
          meaning: What’s the number?
          answers:
            - target: Yazayım.
              english: I’ll write it down.
            - target: Telefonumda kayıtlı.
              english: It’s saved on my phone.
        - target: Aradık, yoldalar.
          meaning: We’ve rung; they’re on their way.
    ask-insurance-papers:
      intent: ask_insurance_papers
      target: Sigortam için rapor ve fatura lazım.
      english: I need a report and a receipt for my insurance.
      responses:
        - target: Raporu yazıyorum, faturayı vezneden alın.
          meaning: I’ll write the report; get the receipt from the cashier.
        - target: Sadece Türkçe verebiliyoruz.
          meaning: We can only issue them in Turkish.
  Dentist:
    need-dentist:
      intent: need_dentist
      target: Diş hekimine gitmem lazım. Dişim çok ağrıyor.
      english: I need a dentist. I have bad toothache.
      responses:
        - target: Sizi bugün araya alabiliriz.
          meaning: We can fit you in today.
        - target: Hangi diş?
          meaning: Which tooth?
          answers:
            - target: Üstte, şurada.
              english: At the top, here.
            - target: Altta, şurada.
              english: At the bottom, here.
    report-broken-tooth:
      intent: report_broken_tooth
      target: Dişim kırıldı.
      english: I’ve broken a tooth.
      responses:
        - target: Dolguyla düzeltebiliriz.
          meaning: We can repair it with a filling.
        - target: Çekmemiz gerekebilir.
          meaning: We may need to take it out.
    report-lost-filling:
      intent: report_lost_filling
      target: Dolgum düştü.
      english: A filling has come out.
      responses:
        - target: Geçici dolgu yapalım.
          meaning: We’ll put in a temporary filling.
        - target: Uyuşturalım mı?
          meaning: Shall we numb it?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Gerek yok, sağ olun.
              english: No need, thanks.
  In hospital:
    ask-accompany-patient:
      intent: ask_accompany_patient
      target: Hastayla birlikte gelebilir miyim?
      english: Can I come with the patient?
      responses:
        - target: Evet, bir refakatçi gelebilir.
          meaning: Yes, one companion can come.
        - target: Maalesef gelemezsiniz.
          meaning: I’m afraid you can’t come.
    ask-find-patient:
      intent: ask_find_patient
      target: Buraya getirilen bir yakınımı arıyorum.
      english: I’m looking for a relative who was brought here.
      responses:
        - target: Hastanın adı soyadı ne?
          meaning: What’s the patient’s full name?
          answers:
            - target: Yazayım.
              english: I’ll write it down.
            - target: Kimliği burada.
              english: Here’s their ID.
        - target: Acil servisin danışmasına sorun.
          meaning: Ask at the emergency department’s desk.
    ask-discharge-time:
      intent: ask_discharge_time
      target: Ne zaman taburcu olabilirim?
      english: When can I leave the hospital?
      responses:
        - target: Bugün çıkabilirsiniz.
          meaning: You can leave today.
        - target: Sonuçlara göre doktor karar verecek.
          meaning: The doctor will decide based on the results.
  Pets:
    need-vet:
      intent: need_vet
      target: Evcil hayvanım hasta. Nerede veteriner bulabilirim?
      english: My pet is ill. Where can I find a vet?
      responses:
        - target: Yakında bir veteriner kliniği var.
          meaning: There’s a vet’s surgery nearby.
        - target: Bilmiyorum, bir sorayım.
          meaning: I don’t know; let me ask.
