note: >-
  Bring your licence, your passport and a credit card in the driver’s name. “Kasko” is damage cover, which often leaves out tyres and glass,
  so ask, and film the car before you leave. Hire cars carry an HGS tag, and the firm bills you for tolls afterwards.
sections:
  At the desk:
    licence-and-card:
      speakerRole: staff
      target: Ehliyet, pasaport ve kredi kartı alabilir miyim?
      english: May I have your licence, passport and credit card?
      responses:
        - target: Buyurun, hepsi burada.
          meaning: Here they all are.
        - target: Banka kartı olur mu?
          meaning: Will a debit card do?
    collect-hire-car:
      intent: collect_hire_car
      target: '{name} adına araç ayırtmıştım.'
      english: I’ve booked a car in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Aracınız hazır.
          meaning: Your car is ready.
        - target: Rezervasyon numaranız var mı?
          meaning: Do you have a booking number?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Bir bakayım.
              english: Let me check.
    hire-car:
      intent: hire_car
      target: '{duration} için araba kiralamak istiyorum.'
      english: I’d like to hire a car for {duration}.
      slots: {duration: duration=three_days}
      responses:
        - target: Nasıl bir araç olsun?
          meaning: What kind of car?
          answers:
            - target: Küçük ve ekonomik.
              english: Small and economical.
            - target: Bagajı geniş olsun.
              english: One with a big boot.
        - target: Maalesef boş aracımız yok.
          meaning: I’m afraid we have no cars free.
    ask-automatic-car:
      intent: ask_automatic_car
      target: Otomatik vites aracınız var mı?
      english: Do you have an automatic?
      responses:
        - target: Var, biraz daha pahalı.
          meaning: Yes, it costs a little more.
        - target: Sadece düz vites kaldı.
          meaning: There are only manuals left.
    ask-hire-child-seat:
      intent: ask_hire_child_seat
      target: '{age} yaşında bir çocuk için oto koltuğu lazım.'
      english: I need a child seat for a child aged {age}.
      slots: {age: child_seat_age=2}
      responses:
        - target: Kaç kilo?
          meaning: How much does the child weigh?
          answers:
            - target: '{weight}.'
              english: '{weight}.'
              slots: {weight: body_weight}
            - target: Emin değilim.
              english: I’m not sure.
        - target: Var, günlük ücreti ayrı.
          meaning: We have one, at an extra daily charge.
    ask-hand-controls:
      intent: ask_hand_controls
      target: Gazı ve freni elle kumanda edilen aracınız var mı?
      english: Do you have a car with hand controls?
      responses:
        - target: Maalesef yok.
          meaning: I’m afraid not.
        - target: Merkeze sormam lazım.
          meaning: I need to ask head office.
    present-driving-licence:
      intent: present_driving_licence
      target: Buyurun, ehliyetim.
      english: Here’s my driving licence.
      responses:
        - target: Bir fotokopisini alayım.
          meaning: I’ll take a photocopy.
        - target: Kaç yıllık ehliyet?
          meaning: How many years have you had it?
          answers:
            - target: '{count} yıllık.'
              english: '{count}.'
              slots: {count: count=5}
            - target: On yıldan fazla.
              english: More than ten years.
    add-second-driver:
      intent: add_second_driver
      target: İkinci sürücü ekleyebilir miyim?
      english: Can I add a second driver?
      responses:
        - target: Tabii, günlük ek ücreti var.
          meaning: Of course, there’s a daily charge.
        - target: Onun da ehliyetiyle gelmesi lazım.
          meaning: They need to come with their licence too.
  Insurance and terms:
    want-full-cover:
      speakerRole: staff
      target: Tam güvence paketi ister misiniz?
      english: Would you like the full cover package?
      responses:
        - target: Günlüğü ne kadar?
          meaning: How much is it per day?
        - target: Hayır, kendi sigortam var.
          meaning: No, I have my own insurance.
    ask-insurance-cover:
      intent: ask_insurance_cover
      target: Sigorta neleri kapsıyor?
      english: What does the insurance cover?
      responses:
        - target: Kaza ve hırsızlık dahil, lastik ve cam hariç.
          meaning: Accidents and theft, but not tyres or glass.
        - target: Sadece karşı tarafın hasarını.
          meaning: Only damage to the other party.
    ask-insurance-excess:
      intent: ask_insurance_excess
      target: Hasar olursa muafiyet tutarı ne kadar?
      english: How much is the excess if there’s damage?
      responses:
        - target: On bin liraya kadar siz ödersiniz.
          meaning: You pay up to ten thousand lira.
        - target: Bu pakette muafiyet yok.
          meaning: There’s no excess with this package.
    decline-extra-insurance:
      intent: decline_extra_insurance
      target: Ek sigorta istemiyorum.
      english: I don’t want any extra insurance.
      responses:
        - target: Peki, şurayı imzalayın.
          meaning: All right, sign here.
        - target: O zaman depozito daha yüksek olur.
          meaning: Then the deposit will be higher.
    ask-hire-deposit:
      intent: ask_hire_deposit
      target: Depozito ne kadar?
      english: How much is the deposit?
      responses:
        - target: Kartınızdan beş bin lira bloke ediyoruz.
          meaning: We hold five thousand lira on your card.
        - target: Depozito almıyoruz.
          meaning: We don’t take a deposit.
    ask-cross-border:
      intent: ask_cross_border
      target: Araçla yurt dışına çıkabilir miyim?
      english: Can I drive it across the border?
      responses:
        - target: Hayır, sadece Türkiye içinde.
          meaning: No, only within Turkey.
        - target: Özel izin ve ek sigorta gerekir.
          meaning: It needs special permission and extra insurance.
    mileage-limit:
      answerInput: number
      target: Kilometre sınırı var mı?
      english: Is there a mileage limit?
      responses:
        - target: Günde üç yüz kilometre.
          meaning: Three hundred kilometres a day.
        - target: Yok, sınırsız.
          meaning: No, it’s unlimited.
    toll-tag:
      target: Araçta otoyol geçiş etiketi var mı?
      english: Does the car have a toll tag?
      responses:
        - target: Var, geçişleri sonra kartınızdan çekiyoruz.
          meaning: Yes, we charge the tolls to your card later.
        - target: Var ama hizmet bedeli ekleniyor.
          meaning: Yes, but a service fee is added.
  Collecting:
    check-car-together:
      speakerRole: staff
      target: Aracı birlikte kontrol edelim.
      english: Let’s check the car together.
      responses:
        - target: Olur, video da çekeyim.
          meaning: Yes, and I’ll film it.
        - target: Daha aydınlık bir yerde bakalım.
          meaning: Let’s look somewhere with more light.
    ask-fuel-type:
      intent: ask_fuel_type
      target: Hangi yakıtı kullanıyor?
      english: What fuel does it take?
      responses:
        - target: Kurşunsuz benzin.
          meaning: Unleaded petrol.
        - target: Dizel, motorin koyun.
          meaning: It’s a diesel; put diesel in.
    ask-return-full:
      intent: ask_return_full
      target: Depoyu dolu mu getireyim?
      english: Do I return it with a full tank?
      responses:
        - target: Evet, dolu getirin.
          meaning: Yes, bring it back full.
        - target: Aldığınız seviyede getirin.
          meaning: Bring it back at the level you got it.
    note-existing-damage:
      intent: note_existing_damage
      target: Burada bir çizik var. Lütfen forma yazın.
      english: There’s a scratch here. Please note it on the form.
      responses:
        - target: Tamam, işaretliyorum.
          meaning: OK, I’ll mark it.
        - target: O zaten kayıtlı.
          meaning: That’s already recorded.
    ask-breakdown-number:
      intent: ask_breakdown_number
      answerInput: number
      target: Araç bozulursa kimi arayayım?
      english: Who do I call if it breaks down?
      responses:
        - target: Yol yardım numarası sözleşmede.
          meaning: The breakdown number is on the contract.
        - target: Doğrudan beni arayın.
          meaning: Ring me directly.
  Returning:
    when-returning:
      speakerRole: staff
      target: Aracı ne zaman teslim edeceksiniz?
      english: When will you return the car?
      responses:
        - target: '{day} {time}.'
          meaning: '{day} {time}.'
          slots: {day: day=friday, time: at_time=10:00}
        - target: Süreyi uzatabilir miyim?
          meaning: Can I extend the hire?
    ask-where-return-car:
      intent: ask_where_return_car
      target: Arabayı nereye teslim edeceğim?
      english: Where do I return the car?
      responses:
        - target: Buraya, aldığınız yere.
          meaning: Here, where you collected it.
        - target: Havalimanı otoparkına, gelmeden arayın.
          meaning: To the airport car park; ring before you arrive.
    dispute-car-damage:
      intent: dispute_car_damage
      target: O hasar önceden vardı.
      english: That damage was already there.
      responses:
        - target: Fotoğrafı var mı?
          meaning: Do you have a photo?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Teslim formuna bakın lütfen.
              english: Please look at the handover form.
        - target: Haklısınız, formda yazıyor.
          meaning: You’re right, it’s on the form.
