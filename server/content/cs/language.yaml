name: Czech
nativeName: Čeština
locale: cs-CZ
answerPrompt: Klepněte prosím na svou odpověď
showLabels:
  noneOfThese: Nic z toho
  dontKnow: Nevím
  otherAnswer: Jiná odpověď
  enterNumber: Zadejte prosím číslo
  enterPlatform: Zadejte prosím číslo nástupiště
  enterPrice: Zadejte prosím cenu
  enterTime: Zadejte prosím čas
  platform: Nástupiště {number}
  deleteDigit: Smazat
  doseAmount: Kolik v jedné dávce?
  tablets: Tablety
  millilitres: Mililitry
  drops: Kapky
  sachets: Sáčky
  puffs: Vdechy
  doseFrequency: Kolikrát denně?
  doseMeal: S jídlem?
  withFood: S jídlem
  beforeFood: Před jídlem
  afterFood: Po jídle
  withOrWithoutFood: Nezávisle na jídle
emergencyNumbers:
  - { number: '112', label: All emergencies, countryCodes: [CZ] }
  - { number: '155', label: Ambulance, countryCodes: [CZ] }
  - { number: '158', label: Police, countryCodes: [CZ] }
  - { number: '150', label: Fire, countryCodes: [CZ] }
  - { number: '156', label: Municipal police, countryCodes: [CZ] }
pronunciationKey:
  summary: Stress the first syllable, shown in capitals, and hold the long vowels (ah, eh, ee, aw, oo) even when they are unstressed. A short preposition is joined to the next word and said as part of it.
  plainLetters: [b, d, f, h, k, l, m, n, p, t, v, z]
  sounds:
    a: u in “cup”
    ah: a in “father”, held long
    e: e in “bed”, also at the end of a word
    eh: e in “bed”, held long
    i: i in “sit”
    ee: ee in “see”, held long
    o: o in “hot”, also at the end of a word
    aw: aw in “saw”, held long
    uu: u in “put”
    oo: oo in “moon”, held long
    uh: the briefest a in “about”, to carry an r, l or m that has no vowel
    oh: o in “go”
    ow: ow in “cow”
    ay: ay in “day”
    igh: igh in “high”
    oy: oy in “boy”
    uuy: u in “put”, gliding into y
    ch: ch in “church”
    g: g in “get”, never as in “gem”
    j: j in “jam”
    kh: ch in “loch”
    r: a short rolled r, always sounded
    rzh: Czech ř, a rolled r and the s in “measure” said together
    rsh: Czech ř without voice, a rolled r and sh said together
    s: s in “sit”, never as in “rose”
    sh: sh in “ship”
    ts: ts in “cats”, also at the start of a word
    y: y in “yes”, never a vowel
    zh: s in “measure”
    z’h: z followed by a separate h
    ny: ni in “onion”
    ty: t in “Tuesday”, said carefully
    dy: d in “duty”, said carefully
    nʸ: ny with no vowel after it
    tʸ: ty with no vowel after it
    dʸ: dy with no vowel after it
