note: >-
  Look for “Eczane” and a red E; out of hours, the window names the duty pharmacy, “nöbetçi eczane”. Describe
  the symptom and show the packet or generic name of any medicine you take. Antibiotics need a prescription,
  and “Geçmiş olsun” means get well soon.
sections:
  Arriving:
    wheres-duty-pharmacy:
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
    since-when:
      speakerRole: staff
      target: Ne zamandan beri?
      english: Since when?
      responses:
        - target: Dünden beri.
          meaning: Since yesterday.
        - target: Üç gündür.
          meaning: For three days.
    may-speak-pharmacist:
      target: Eczacıyla konuşabilir miyim?
      english: May I speak to the pharmacist?
      responses:
        - target: Eczacı benim, buyurun.
          meaning: I’m the pharmacist; go ahead.
        - target: Birazdan gelir.
          meaning: They’ll be here shortly.
  Symptoms:
    i-have-a-headache:
      target: Başım ağrıyor.
      english: I have a headache.
      responses:
        - target: Ağrı kesici vereyim.
          meaning: I’ll give you a painkiller.
        - target: Bir şey aldınız mı?
          meaning: Have you taken anything?
    i-have-a-temperature:
      target: Ateşim var.
      english: I have a temperature.
      responses:
        - target: Kaç derece?
          meaning: How high?
        - target: Düşmezse doktora gidin.
          meaning: See a doctor if it doesn’t drop.
    sore-throat:
      target: Boğazım ağrıyor.
      english: I have a sore throat.
      responses:
        - target: Pastil vereyim.
          meaning: I’ll give you lozenges.
        - target: Ateş de var mı?
          meaning: Any fever as well?
    something-cough:
      target: Öksürük için bir şey var mı?
      english: Have you something for a cough?
      responses:
        - target: Kuru mu, balgamlı mı?
          meaning: Dry or chesty?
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
    i-have-diarrhoea:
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
        - target: Ne yediniz?
          meaning: What have you eaten?
    im-constipated:
      target: Kabız oldum.
      english: I’m constipated.
      responses:
        - target: Kaç gündür?
          meaning: For how many days?
        - target: Karnınız ağrıyor mu?
          meaning: Does your tummy hurt?
    ive-got-sunburnt:
      target: Güneşte yandım.
      english: I’ve got sunburnt.
      responses:
        - target: Bu jeli sürün.
          meaning: Put this gel on.
        - target: Su topladı mı?
          meaning: Has it blistered?
    ive-been-stung-its:
      target: Böcek soktu, şişti.
      english: I’ve been stung and it’s swollen.
      responses:
        - target: Krem vereyim.
          meaning: I’ll give you a cream.
        - target: Nefes darlığı var mı?
          meaning: Any shortness of breath?
    cat-scratched:
      target: Beni kedi tırmaladı.
      english: A cat scratched me.
      responses:
        - target: Sabunla yıkayın, hemen acile gidin.
          meaning: Wash it with soap and go to A&E now.
        - target: Kuduz aşısı için hastaneye gidin.
          meaning: Go to hospital for a rabies jab.
    i-have-toothache:
      target: Dişim ağrıyor.
      english: I have toothache.
      responses:
        - target: Dişçiye görünün.
          meaning: See a dentist.
        - target: Şişlik var mı?
          meaning: Is there any swelling?
    ive-sprained-ankle:
      target: Ayak bileğimi burktum.
      english: I’ve sprained my ankle.
      responses:
        - target: Basabiliyor musunuz?
          meaning: Can you put weight on it?
        - target: Buz koyun, saralım.
          meaning: Ice it, and we’ll bandage it.
    get-carsick:
      target: Beni araba tutuyor.
      english: I get carsick.
      responses:
        - target: Yola çıkmadan önce bunu alın.
          meaning: Take this before the journey.
        - target: Arabayı siz mi kullanacaksınız?
          meaning: Will you be driving?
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
    allergic-any-medicine:
      speakerRole: staff
      target: İlaç alerjiniz var mı?
      english: Are you allergic to any medicine?
      responses:
        - target: Penisiline alerjim var.
          meaning: I’m allergic to penicillin.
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
      target: Bu ilacın muadili var mı?
      english: Is there an equivalent of this medicine?
      responses:
        - target: Bu var, etken maddesi aynı.
          meaning: There’s this; it has the same active ingredient.
        - target: Yarın getirtebilirim.
          meaning: I can get it in tomorrow.
    buy-without-prescription:
      target: Reçetesiz alabilir miyim?
      english: Can I buy it without a prescription?
      responses:
        - target: Evet, reçetesiz.
          meaning: Yes, over the counter.
        - target: Hayır, doktorun yazması lazım.
          meaning: No, a doctor must prescribe it.
    pregnant-use:
      target: Hamileyim, kullanabilir miyim?
      english: I’m pregnant; can I use it?
      responses:
        - target: Kaç aylık hamilesiniz?
          meaning: How many months pregnant are you?
        - target: Doktora sormadan almayın.
          meaning: Don’t take it without asking a doctor.
    suitable-children:
      target: Çocuklara uygun mu?
      english: Is it suitable for children?
      responses:
        - target: Kaç yaşında, kaç kilo?
          meaning: What age and weight?
        - target: Bu olmaz, çocuklar için şurubu var.
          meaning: Not this one; there’s a syrup for children.
    how-many-times-day:
      target: Günde kaç kere alayım?
      english: How many times a day do I take it?
      responses:
        - target: Sabah akşam birer tane.
          meaning: One in the morning and one in the evening.
        - target: Kutuya yazıyorum.
          meaning: I’ll write it on the box.
    before-or-after-food:
      target: Aç karnına mı, tok karnına mı?
      english: Before or after food?
      responses:
        - target: Tok karnına.
          meaning: After food.
        - target: Aç karnına.
          meaning: On an empty stomach.
    make-drowsy:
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
    should-see-doctor:
      target: Doktora gitmeli miyim?
      english: Should I see a doctor?
      responses:
        - target: Evet, bugün gidin.
          meaning: Yes, go today.
        - target: Yarına kadar geçmezse gidin.
          meaning: Go if it isn’t better by tomorrow.
    morning-after-pill:
      target: Ertesi gün hapı istiyorum.
      english: I’d like the morning-after pill.
      responses:
        - target: Kaç saat oldu?
          meaning: How many hours has it been?
        - target: Var, hemen alın.
          meaning: We have it; take it at once.
  Supplies:
    need-plasters:
      target: Yara bandı lazım.
      english: I need plasters.
      responses:
        - target: Su geçirmez mi olsun?
          meaning: Waterproof ones?
        - target: Kutuyla satıyoruz.
          meaning: We sell them by the box.
    factor-fifty-sun-cream:
      target: Elli faktör güneş kremi var mı?
      english: Have you factor fifty sun cream?
      responses:
        - target: Yüz için mi?
          meaning: For the face?
        - target: Sadece otuz faktör kaldı.
          meaning: Only factor thirty is left.
    looking-mosquito-repellent:
      target: Sivrisinek kovucu arıyorum.
      english: I’m looking for mosquito repellent.
      responses:
        - target: Sprey mi, krem mi?
          meaning: Spray or cream?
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
        - target: Başka ilaç alıyor musunuz?
          meaning: Are you on other medicine?
    need-receipt-insurance:
      target: Sigorta için fiş lazım.
      english: I need a receipt for my insurance.
      responses:
        - target: Kaşe de basayım.
          meaning: I’ll stamp it too.
        - target: Buyurun, geçmiş olsun.
          meaning: Here; get well soon.
