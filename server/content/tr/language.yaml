name: Turkish
nativeName: Türkçe
locale: tr-TR
answerPrompt: Lütfen cevabınıza dokunun
showLabels:
  noneOfThese: Hiçbiri
  dontKnow: Bilmiyorum
  otherAnswer: Başka bir cevap
  enterNumber: Lütfen sayıyı yazın
  enterPlatform: Lütfen peron numarasını yazın
  enterPrice: Lütfen fiyatı yazın
  enterTime: Lütfen saati yazın
  platform: 'Peron {number}'
  deleteDigit: Sil
  doseAmount: Her seferinde ne kadar?
  tablets: tablet
  millilitres: mililitre
  drops: damla
  sachets: saşe
  puffs: fıs
  doseFrequency: Günde kaç kere?
  doseMeal: Aç karnına mı, tok karnına mı?
  withFood: Yemekle birlikte
  beforeFood: Yemekten önce
  afterFood: Yemekten sonra
  withOrWithoutFood: Aç veya tok fark etmez
emergencyNumbers:
  - { number: '112', label: All emergencies, countryCodes: [TR] }
pronunciationKey:
  summary: >-
    Keep the vowels short and stress the syllable in capitals lightly. Dotless ı is “uh”, and ğ has no
    sound of its own but lengthens or links the vowels around it. The question word (mı, mi, mu, mü)
    is never stressed, so let your voice peak just before it.
  plainLetters: [b, d, f, k, l, m, n, p, t, v, z]
  sounds:
    ah: a in “father”, but shorter
    aah: a in “father”, held long (Turkish ağ)
    eh: e in “bed”
    ee: ee in “see”, but shorter
    uh: a in “about”, even when stressed (Turkish ı)
    o: o in “hot”
    aw: aw in “law”, held long (Turkish oğ)
    oo: oo in “foot”
    ur: ur in “fur”, with no r sound (Turkish ö); urr adds a tapped r
    ew: ee said with rounded lips, as in French “tu” (Turkish ü)
    igh: igh in “high”
    ay: ay in “day”
    oy: oy in “boy”
    ch: ch in “church”
    sh: sh in “ship”
    zh: s in “measure”
    j: j in “jam”
    g: g in “go”, never as in “gem”
    h: h in “hat”; also sounded at the end of a syllable, as in ahh and ehh
    r: a light tap of the tongue, always sounded
    s: s in “sun”, never as in “rose”
    y: y in “yes”; after a vowel, a short glide towards ee
