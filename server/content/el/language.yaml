name: Greek
nativeName: Ελληνικά
locale: el-GR
answerPrompt: Πατήστε την απάντησή σας
showLabels:
  noneOfThese: Τίποτα από αυτά
  dontKnow: Δεν ξέρω
  otherAnswer: Άλλη απάντηση
  enterNumber: Παρακαλώ, γράψτε τον αριθμό
  enterPlatform: Παρακαλώ, γράψτε την αποβάθρα
  enterPrice: Παρακαλώ, γράψτε την τιμή
  enterTime: Παρακαλώ, γράψτε την ώρα
  platform: 'Αποβάθρα {number}'
  deleteDigit: Διαγραφή
  doseAmount: Πόσο κάθε φορά;
  tablets: Χάπια
  millilitres: Χιλιοστόλιτρα
  drops: Σταγόνες
  sachets: Φακελάκια
  puffs: Εισπνοές
  doseFrequency: Πόσες φορές την ημέρα;
  doseMeal: Με φαγητό;
  withFood: Μαζί με το φαγητό
  beforeFood: Πριν από το φαγητό
  afterFood: Μετά το φαγητό
  withOrWithoutFood: Με ή χωρίς φαγητό
emergencyNumbers:
  - { number: '112', label: All emergencies, countryCodes: [GR] }
  - { number: '166', label: Ambulance, countryCodes: [GR] }
  - { number: '100', label: Police, countryCodes: [GR] }
  - { number: '199', label: Fire brigade, countryCodes: [GR] }
  - { number: '108', label: Coastguard, countryCodes: [GR] }
pronunciationKey:
  summary: >-
    Greek has five short, clear vowels that never change. Stress the syllable in capitals, because
    stress can change the meaning. “Neh” means yes, and a semicolon is the Greek question mark.
  plainLetters: [b, d, f, k, l, m, n, p, t, v, z]
  sounds:
    a: a in “pasta”, never as in “day”
    eh: e in “bed”
    ee: ee in “see”, but short
    o: o in “hot”, even at the end of a word
    oo: oo in “food”, but short
    dh: th in “this”
    th: th in “thin”
    kh: ch in Scottish “loch”; before ee, eh or y, the h in “huge”
    gh: a soft, gargled g, with the throat not quite closed
    g: g in “get”, never as in “gem”
    ng: ng in “sing”
    r: a lightly tapped r, always sounded
    s: s in “sun”, never as in “rose”
    y: y in “yes”, also after a consonant; never a vowel
