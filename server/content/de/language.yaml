name: German
nativeName: Deutsch
locale: de-DE
answerPrompt: Bitte tippen Sie auf Ihre Antwort
showLabels:
  noneOfThese: Nichts davon
  dontKnow: Das weiß ich nicht
  otherAnswer: Andere Antwort
  enterNumber: Bitte geben Sie die Zahl ein
  enterPlatform: Bitte geben Sie das Gleis ein
  enterPrice: Bitte geben Sie den Preis ein
  enterTime: Bitte geben Sie die Uhrzeit ein
  platform: Gleis {number}
  deleteDigit: Löschen
  doseAmount: Wie viel jedes Mal?
  tablets: Tabletten
  millilitres: Milliliter
  drops: Tropfen
  sachets: Beutel
  puffs: Sprühstöße
  doseFrequency: Wie oft am Tag?
  doseMeal: Zum Essen?
  withFood: Zum Essen
  beforeFood: Vor dem Essen
  afterFood: Nach dem Essen
  withOrWithoutFood: Unabhängig vom Essen
emergencyNumbers:
  - { number: '112', label: European emergency number, countryCodes: [DE, AT, CH] }
  - { number: '110', label: Police, countryCodes: [DE] }
  - { number: '116117', label: Out-of-hours doctor, countryCodes: [DE] }
  - { number: '144', label: Ambulance, countryCodes: [AT, CH] }
  - { number: '133', label: Police, countryCodes: [AT] }
  - { number: '122', label: Fire, countryCodes: [AT] }
  - { number: '140', label: Mountain rescue, countryCodes: [AT] }
  - { number: '117', label: Police, countryCodes: [CH] }
  - { number: '118', label: Fire, countryCodes: [CH] }
  - { number: '1414', label: Air rescue, countryCodes: [CH] }
pronunciationKey:
  summary: Read each syllable as British English, and stress the one in capitals; a long compound word shows only its main stress. Keep the vowels pure and sound every consonant, even in kn, pf and ts.
  plainLetters: [b, d, f, h, k, l, m, n, p, t, v]
  sounds:
    a: short a, between “cat” and “cut”
    ah: a in “father”
    e: e in “bed”
    eh: e in “bed”, held longer
    ay: ay in “day”, without the glide
    air: air in “fair”
    i: i in “sit”
    ee: ee in “see”
    o: o in “hot”
    oh: o in “go”, without the glide
    uu: u in “put”
    oo: oo in “moon”
    uh: a in “about”
    er: er in “butter”
    ö: ur in “fur”, with rounded lips and no r
    ü: ee in “see”, with tightly rounded lips
    igh: igh in “high”
    ow: ow in “cow”
    oy: oy in “boy”
    g: g in “get”, never as in “gem”
    j: j in “jam”
    ch: ch in “church”
    kh: ch in “loch” after a, ah, o, oh, uu, oo and ow; elsewhere the h in “huge”
    ng: ng in “singer”
    r: a light gargle before a vowel; after a vowel, barely sounded
    s: s in “sit”, never as in “rose”; ss is the same sound
    sh: sh in “ship”
    ts: ts in “cats”, also at the start of a word
    w: w in “wet”, in loan words
    y: y in “yes”
    z: z in “zoo”
    zh: s in “measure”
