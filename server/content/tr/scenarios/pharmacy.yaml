note: >-
  Look for “Eczane” and a red E; out of hours, the window names the duty pharmacy, “nöbetçi eczane”. Describe the symptom and show the
  packet or generic name of any medicine you take. Antibiotics need a prescription, and “Geçmiş olsun” means get well soon.
sections:
  Arriving:
    wheres-duty-pharmacy:
      intent: ask_duty_pharmacy
      target: Nöbetçi eczane nerede?
      english: Where’s the duty pharmacy?
      responses:
        - target: Liste camda.
          meaning: The list’s in the window.
        - target: Hastanenin karşısında.
          meaning: Opposite the hospital.
    whats-trouble:
      speakerRole: staff
      target: Şikâyetiniz nedir?
      english: What’s the trouble?
      responses:
        - target: Midem ağrıyor.
          meaning: My stomach hurts.
        - target: Üşüttüm galiba.
          meaning: I think I’ve caught a cold.
        - target: '{symptom}.'
          meaning: I have {symptom}.
          slots: {symptom: my_symptom}
    since-when:
      speakerRole: staff
      target: Ne zamandan beri?
      english: Since when?
      responses:
        - target: Dünden beri.
          meaning: Since yesterday.
        - target: '{since}.'
          meaning: '{since}.'
          slots: {since: since=for_three_days}
    may-speak-pharmacist:
      target: Eczacıyla konuşabilir miyim?
      english: May I speak to the pharmacist?
      responses:
        - target: Eczacı benim, buyurun.
          meaning: I’m the pharmacist; go ahead.
        - target: Birazdan gelir.
          meaning: They’ll be here shortly.
    ask-private-word:
      intent: ask_private_word
      target: Sizinle özel olarak konuşabilir miyim?
      english: May I speak to you in private?
      responses:
        - target: Tabii, şöyle geçelim.
          meaning: Of course, let’s step over here.
        - target: Bir dakika, hemen geliyorum.
          meaning: One minute, I’ll be right with you.
    ask-medicine-by-name:
      intent: ask_medicine_by_name
      target: Sizde {medicine} var mı?
      english: Do you have {medicine}?
      slots: {medicine: medicine}
      responses:
        - target: Var, buyurun.
          meaning: Yes, here you are.
        - target: Reçetesiz veremem.
          meaning: I can’t supply it without a prescription.
        - target: Şu an elimizde yok.
          meaning: We have none at the moment.
    ask-remedy-for-symptom:
      intent: ask_remedy_for_symptom
      target: '{symptom} için bir şeyiniz var mı?'
      english: Do you have something for {symptom}?
      slots: {symptom: symptom}
      responses:
        - target: Bunu verebilirim.
          meaning: I can give you this.
        - target: Ne zamandır var?
          meaning: How long have you had it?
          answers:
            - target: '{since}.'
              english: '{since}.'
              slots: {since: since}
            - target: Emin değilim.
              english: I’m not sure.
        - target: Önce doktora görünün.
          meaning: See a doctor first.
    ask-painkiller:
      intent: ask_painkiller
      target: Ağrı kesici lazım.
      english: I need a painkiller.
      responses:
        - target: Nereniz ağrıyor?
          meaning: Where does it hurt?
          answers:
            - target: '{part} ağrıyor.'
              english: '{part} hurts.'
              slots: {part: my_body_part=head}
            - target: Göstereyim.
              english: Let me show you.
        - target: İlaç alerjiniz var mı?
          meaning: Are you allergic to any medicine?
          answers:
            - target: '{medicine} alerjim var.'
              english: I’m allergic to {medicine}.
              slots: {medicine: allergy_medicine=aspirin}
            - target: Hayır.
              english: No.
  Symptoms:
    i-have-a-headache:
      target: Başım ağrıyor.
      english: I have a headache.
      responses:
        - target: Ağrı kesici vereyim.
          meaning: I’ll give you a painkiller.
        - target: Bir şey aldınız mı?
          meaning: Have you taken anything?
          answers:
            - target: Hayır, almadım.
              english: No, I haven’t.
            - target: '{medicine} kullandım.'
              english: I’ve taken {medicine}.
              slots: {medicine: taken_medicine=paracetamol}
    i-have-a-temperature:
      target: Ateşim var.
      english: I have a temperature.
      responses:
        - target: Kaç derece?
          meaning: How high?
          answers:
            - target: Otuz sekiz civarında.
              english: Around thirty-eight.
            - target: Otuz dokuzun üstünde.
              english: Over thirty-nine.
            - target: Ölçmedim.
              english: I haven’t measured it.
        - target: Düşmezse doktora gidin.
          meaning: See a doctor if it doesn’t drop.
    sore-throat:
      intent: report_sore_throat
      target: Boğazım ağrıyor.
      english: I have a sore throat.
      responses:
        - target: Pastil vereyim.
          meaning: I’ll give you lozenges.
        - target: Ateş de var mı?
          meaning: Any fever as well?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır.
              english: No.
    something-cough:
      target: Öksürük için bir şey var mı?
      english: Have you something for a cough?
      responses:
        - target: Kuru mu, balgamlı mı?
          meaning: Dry or chesty?
          answers:
            - target: Kuru.
              english: Dry.
            - target: Balgamlı.
              english: Chesty.
        - target: Bu şurubu deneyin.
          meaning: Try this syrup.
    nose-blocked:
      target: Burnum tıkalı.
      english: My nose is blocked.
      responses:
        - target: Sprey vereyim.
          meaning: I’ll give you a spray.
        - target: Alerji olabilir mi?
          meaning: Could it be an allergy?
          answers:
            - target: Olabilir.
              english: It could be.
            - target: Hayır, üşüttüm.
              english: No, I’ve caught a cold.
    i-have-diarrhoea:
      intent: report_diarrhoea
      target: İshal oldum.
      english: I have diarrhoea.
      responses:
        - target: Bol su için.
          meaning: Drink plenty of water.
        - target: Kan varsa doktora gidin.
          meaning: See a doctor if there’s blood.
    feel-sick:
      target: Midem bulanıyor.
      english: I feel sick.
      responses:
        - target: Kustunuz mu?
          meaning: Have you vomited?
          answers:
            - target: Evet, kustum.
              english: Yes, I have.
            - target: Hayır, kusmadım.
              english: No, I haven’t.
        - target: Ne yediniz?
          meaning: What have you eaten?
          answers:
            - target: '{food} yedim.'
              english: I ate {food}.
              slots: {food: eaten_food}
            - target: Değişik bir şey yemedim.
              english: Nothing unusual.
    im-constipated:
      target: Kabız oldum.
      english: I’m constipated.
      responses:
        - target: Ne zamandır?
          meaning: For how long?
          answers:
            - target: '{since}.'
              english: '{since}.'
              slots: {since: since}
            - target: Emin değilim.
              english: I’m not sure.
        - target: Karnınız ağrıyor mu?
          meaning: Does your tummy hurt?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır.
              english: No.
    get-carsick:
      target: Beni araba tutuyor.
      english: I get carsick.
      responses:
        - target: Yola çıkmadan önce bunu alın.
          meaning: Take this before the journey.
        - target: Arabayı siz mi kullanacaksınız?
          meaning: Will you be driving?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, yolcuyum.
              english: No, I’m a passenger.
    report-cold:
      intent: report_cold
      target: Üşüttüm, öksürüyorum.
      english: I have a cold and a cough.
      responses:
        - target: Size bir şurup vereyim.
          meaning: I’ll give you a syrup.
        - target: Ateşiniz var mı?
          meaning: Do you have a fever?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır.
              english: No.
    report-urine-burning:
      intent: report_urine_burning
      target: İdrar yaparken yanma oluyor.
      english: It burns when I pee.
      responses:
        - target: Tahlil için doktora gitmeniz lazım.
          meaning: You need to see a doctor for a test.
        - target: Ateşiniz ya da bel ağrınız var mı?
          meaning: Do you have a fever or lower back pain?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır.
              english: No.
    report-mild-allergic-reaction:
      intent: report_mild_allergic_reaction
      target: Sanırım alerjik reaksiyon geçiriyorum.
      english: I think I’m having an allergic reaction.
      responses:
        - target: Nefes almakta ya da yutkunmakta zorlanıyor musunuz?
          meaning: Are you having trouble breathing or swallowing?
          answers:
            - target: Evet, ambulans çağırın!
              english: Yes, call an ambulance!
            - target: Hayır, sadece döküntü ve kaşıntı var.
              english: No, there’s only a rash and itching.
        - target: Hemen acile gitmeniz gerekiyor.
          meaning: You need to go to the emergency department right away.
  Children:
    report-child-fever:
      intent: report_child_fever
      target: Çocuğumun ateşi var.
      english: My child has a fever.
      responses:
        - target: Kaç yaşında?
          meaning: How old is the child?
          answers:
            - target: '{age} yaşında.'
              english: Aged {age}.
              slots: {age: child_age}
            - target: Henüz bir yaşında değil.
              english: Under a year old.
        - target: Bugün bir doktora gösterin.
          meaning: Have a doctor see the child today.
    report-daughter-fever:
      intent: report_daughter_fever
      target: Kızımın ateşi var.
      english: My daughter has a fever.
      responses:
        - target: Kaç yaşında?
          meaning: How old is she?
          answers:
            - target: '{age} yaşında.'
              english: She’s {age}.
              slots: {age: child_age}
            - target: Henüz bir yaşında değil.
              english: She’s under a year old.
        - target: Bugün bir doktora gösterin.
          meaning: Have a doctor see her today.
  Bites and injuries:
    ive-got-sunburnt:
      intent: report_sunburn
      target: Güneşte yandım.
      english: I’ve got sunburnt.
      responses:
        - target: Bu jeli sürün.
          meaning: Put this gel on.
        - target: Su topladı mı?
          meaning: Has it blistered?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır, sadece kızardı.
              english: No, it’s just red.
    ive-been-stung-its:
      intent: report_swollen_bite
      target: Böcek soktu, şişti.
      english: I’ve been stung and it’s swollen.
      responses:
        - target: Krem vereyim.
          meaning: I’ll give you a cream.
        - target: Nefes darlığı var mı?
          meaning: Any shortness of breath?
          answers:
            - target: Evet, ambulans çağırın!
              english: Yes, call an ambulance!
            - target: Hayır, yok.
              english: No, none.
    cat-scratched:
      target: Beni kedi tırmaladı.
      english: A cat scratched me.
      responses:
        - target: Sabunla yıkayın, hemen acile gidin.
          meaning: Wash it with soap and go to A&E now.
        - target: Kuduz aşısı için hastaneye gidin.
          meaning: Go to hospital for a rabies jab.
    ive-sprained-ankle:
      target: Ayak bileğimi burktum.
      english: I’ve sprained my ankle.
      responses:
        - target: Basabiliyor musunuz?
          meaning: Can you put weight on it?
          answers:
            - target: Evet ama acıyor.
              english: Yes, but it hurts.
            - target: Hayır, basamıyorum.
              english: No, I can’t.
        - target: Buz koyun, saralım.
          meaning: Ice it, and we’ll bandage it.
    i-have-toothache:
      target: Dişim ağrıyor.
      english: I have toothache.
      responses:
        - target: Dişçiye görünün.
          meaning: See a dentist.
        - target: Şişlik var mı?
          meaning: Is there any swelling?
          answers:
            - target: Evet.
              english: Yes.
            - target: Hayır.
              english: No.
    ask-blister-plasters:
      intent: ask_blister_plasters
      target: Ayağım su topladı, bunun için bant var mı?
      english: I have a blister on my foot. Do you have plasters for it?
      responses:
        - target: Bu jelli bantlar iyi gelir.
          meaning: These gel plasters will help.
        - target: Sadece normal yara bandı var.
          meaning: We only have ordinary plasters.
  Medicines:
    do-you-have-a:
      speakerRole: staff
      target: Reçeteniz var mı?
      english: Do you have a prescription?
      responses:
        - target: Var, buyurun.
          meaning: Yes, here.
        - target: Yok, gerekli mi?
          meaning: No, is it needed?
    taking-any-medicine:
      speakerRole: staff
      target: Kullandığınız bir ilaç var mı?
      english: Are you taking any medicine?
      responses:
        - target: Tansiyon ilacı.
          meaning: Blood pressure tablets.
        - target: Hiç yok.
          meaning: None.
        - target: '{medicine} kullanıyorum.'
          meaning: I take {medicine}.
          slots: {medicine: taken_medicine=metformin}
    allergic-any-medicine:
      speakerRole: staff
      target: İlaç alerjiniz var mı?
      english: Are you allergic to any medicine?
      responses:
        - target: '{medicine} alerjim var.'
          meaning: I’m allergic to {medicine}.
          slots: {medicine: allergy_medicine}
        - target: Bildiğim kadarıyla yok.
          meaning: Not that I know of.
    who-is-it-for:
      speakerRole: staff
      target: Kimin için?
      english: Who is it for?
      responses:
        - target: Benim için.
          meaning: For me.
        - target: Çocuğum için.
          meaning: For my child.
    equivalent-medicine:
      intent: ask_equivalent_medicine
      target: Bu ilacın muadili var mı?
      english: Is there an equivalent of this medicine?
      responses:
        - target: Bu var, etken maddesi aynı.
          meaning: There’s this; it has the same active ingredient.
        - target: Yarın getirtebilirim.
          meaning: I can get it in tomorrow.
    buy-without-prescription:
      intent: ask_prescription_needed
      target: Reçetesiz alabilir miyim?
      english: Can I buy it without a prescription?
      responses:
        - target: Evet, reçetesiz.
          meaning: Yes, over the counter.
        - target: Hayır, doktorun yazması lazım.
          meaning: No, a doctor must prescribe it.
    morning-after-pill:
      intent: ask_morning_after_pill
      target: Ertesi gün hapı istiyorum.
      english: I’d like the morning-after pill.
      responses:
        - target: Kaç saat oldu?
          meaning: How many hours has it been?
          answers:
            - target: Yirmi dört saatten az.
              english: Less than twenty-four hours.
            - target: Bir ile üç gün arası.
              english: Between one and three days.
            - target: Üç günden fazla.
              english: More than three days.
        - target: Var, nasıl kullanacağınızı anlatayım.
          meaning: We have it; I’ll explain how to take it.
    report-medicine-run-out:
      intent: report_medicine_run_out
      target: 'İlacım bitti: {medicine}.'
      english: 'I’ve run out of my medicine: {medicine}.'
      slots: {medicine: medicine=insulin}
      responses:
        - target: Kutusu ya da reçetesi yanınızda mı?
          meaning: Do you have the packet or prescription with you?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
        - target: Doktora yazdırmanız gerekiyor.
          meaning: You need a doctor to prescribe it.
    present-prescription:
      intent: present_prescription
      target: Yurt dışından bir reçetem var.
      english: I have a prescription from abroad.
      responses:
        - target: Etken maddesine bakayım.
          meaning: Let me see the active ingredient.
        - target: Bunun için Türkiye’de yazılmış reçete lazım.
          meaning: This needs a prescription written in Turkey.
  Taking it:
    how-many-times-day:
      intent: ask_dose
      target: Günde kaç kere, ne kadar alayım?
      english: How many times a day do I take it, and how much?
      responses:
        - target: Sabah akşam birer tane.
          meaning: One in the morning and one in the evening.
        - target: Kutuya yazıyorum.
          meaning: I’ll write it on the box.
    before-or-after-food:
      intent: ask_take_with_food
      target: Aç karnına mı, tok karnına mı?
      english: Before or after food?
      responses:
        - target: Tok karnına.
          meaning: After food.
        - target: Aç karnına.
          meaning: On an empty stomach.
    make-drowsy:
      intent: ask_drowsiness
      target: Uyku yapar mı?
      english: Will it make me drowsy?
      responses:
        - target: Yapar, araba kullanmayın.
          meaning: It will; don’t drive.
        - target: Genelde yapmaz.
          meaning: Not usually.
    taken-with-alcohol:
      target: Alkolle alınır mı?
      english: Can it be taken with alcohol?
      responses:
        - target: Hayır, alkol almayın.
          meaning: No, don’t drink.
        - target: Prospektüse bakayım.
          meaning: Let me check the leaflet.
    ask-child-suitable:
      intent: ask_child_suitable
      target: '{age} yaşında bir çocuğa uygun mu?'
      english: Is it suitable for a child aged {age}?
      slots: {age: child_age}
      responses:
        - target: Kaç kilo?
          meaning: How much does the child weigh?
          answers:
            - target: '{weight}.'
              english: '{weight}.'
              slots: {weight: body_weight}
            - target: Emin değilim.
              english: I’m not sure.
        - target: Bu olmaz, çocuklar için şurubu var.
          meaning: Not this one; there’s a syrup for children.
    suitable-children:
      target: Çocuklara uygun mu?
      english: Is it suitable for children?
      responses:
        - target: Kaç yaşında, kaç kilo?
          meaning: What age and weight?
          answers:
            - target: '{age} yaşında, {weight}.'
              english: Aged {age}, {weight}.
              slots: {age: child_age, weight: body_weight}
            - target: '{age} yaşında, kilosunu bilmiyorum.'
              english: Aged {age}; I don’t know the weight.
              slots: {age: child_age}
        - target: Bu olmaz, çocuklar için şurubu var.
          meaning: Not this one; there’s a syrup for children.
    pregnant-use:
      intent: ask_safe_in_pregnancy
      target: Hamileyim, kullanabilir miyim?
      english: I’m pregnant; can I use it?
      responses:
        - target: Kaç haftalık hamilesiniz?
          meaning: How many weeks pregnant are you?
          answers:
            - target: '{weeks} haftalık hamileyim.'
              english: I’m {weeks} weeks pregnant.
              slots: {weeks: pregnancy_weeks}
            - target: Emin değilim.
              english: I’m not sure.
        - target: Doktora sormadan almayın.
          meaning: Don’t take it without asking a doctor.
    should-see-doctor:
      target: Doktora gitmeli miyim?
      english: Should I see a doctor?
      responses:
        - target: Evet, bugün gidin.
          meaning: Yes, go today.
        - target: Yarına kadar geçmezse gidin.
          meaning: Go if it isn’t better by tomorrow.
    ask-drug-interaction:
      intent: ask_drug_interaction
      target: Bunu {medicine} ile birlikte kullanabilir miyim?
      english: Can I take this with {medicine}?
      slots: {medicine: taken_medicine=warfarin}
      responses:
        - target: Hayır, birlikte kullanmayın.
          meaning: No, don’t take them together.
        - target: Önce doktorunuza danışın.
          meaning: Ask your doctor first.
        - target: Kontrol ettim, kullanabilirsiniz.
          meaning: I’ve checked, and you can.
    ask-safe-breastfeeding:
      intent: ask_safe_breastfeeding
      target: Emziriyorum, bunu kullanabilir miyim?
      english: I’m breastfeeding; can I take this?
      responses:
        - target: Evet, emzirirken kullanılabilir.
          meaning: Yes, it can be taken while breastfeeding.
        - target: Hayır, başka bir şey vereyim.
          meaning: No, I’ll give you something else.
  Supplies:
    need-plasters:
      target: Yara bandı lazım.
      english: I need plasters.
      responses:
        - target: Su geçirmez mi olsun?
          meaning: Waterproof ones?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Fark etmez.
              english: It doesn’t matter.
        - target: Kutuyla satıyoruz.
          meaning: We sell them by the box.
    factor-fifty-sun-cream:
      target: Elli faktör güneş kremi var mı?
      english: Have you factor fifty sun cream?
      responses:
        - target: Yüz için mi?
          meaning: For the face?
          answers:
            - target: Evet, yüz için.
              english: Yes, for the face.
            - target: Vücut için.
              english: For the body.
            - target: Çocuk için.
              english: For a child.
        - target: Sadece otuz faktör kaldı.
          meaning: Only factor thirty is left.
    looking-mosquito-repellent:
      target: Sivrisinek kovucu arıyorum.
      english: I’m looking for mosquito repellent.
      responses:
        - target: Sprey mi, krem mi?
          meaning: Spray or cream?
          answers:
            - target: Sprey.
              english: Spray.
            - target: Krem.
              english: Cream.
        - target: Arkanızdaki rafta.
          meaning: On the shelf behind you.
    pads-tampons:
      target: Ped ve tampon var mı?
      english: Do you have pads and tampons?
      responses:
        - target: İkisi de var.
          meaning: We have both.
        - target: Sadece ped var.
          meaning: Only pads.
    box-condoms:
      target: Bir kutu prezervatif lütfen.
      english: A box of condoms, please.
      responses:
        - target: Hangisi olsun?
          meaning: Which ones?
          answers:
            - target: Bu olsun lütfen.
              english: This one, please.
            - target: Fark etmez.
              english: It doesn’t matter.
        - target: Kasanın yanında.
          meaning: Next to the till.
    sell-contact-lens-solution:
      target: Lens suyu satıyor musunuz?
      english: Do you sell contact lens solution?
      responses:
        - target: Küçük boy var.
          meaning: There’s a small size.
        - target: Gözlükçüde bulursunuz.
          meaning: You’ll find it at an optician’s.
    could-i-have-some:
      target: Parasetamol alabilir miyim?
      english: Could I have some paracetamol?
      responses:
        - target: Tablet mi, şurup mu?
          meaning: Tablets or syrup?
          answers:
            - target: Tablet.
              english: Tablets.
            - target: Şurup.
              english: Syrup.
        - target: Başka ilaç alıyor musunuz?
          meaning: Are you on other medicine?
          answers:
            - target: '{medicine} kullanıyorum.'
              english: I take {medicine}.
              slots: {medicine: taken_medicine}
            - target: Hayır.
              english: No.
    need-receipt-insurance:
      target: Sigorta için fiş lazım.
      english: I need a receipt for my insurance.
      responses:
        - target: Kaşe de basayım.
          meaning: I’ll stamp it too.
        - target: Buyurun, geçmiş olsun.
          meaning: Here; get well soon.
    ask-toiletry:
      intent: ask_toiletry
      target: '{item} arıyorum.'
      english: I’m looking for {item}.
      slots: {item: toiletry}
      responses:
        - target: Şu rafta.
          meaning: On that shelf.
        - target: Maalesef kalmadı.
          meaning: I’m afraid we’ve run out.
