name: Italian
nativeName: Italiano
locale: it-IT
answerPrompt: Tocchi la sua risposta
showLabels:
  noneOfThese: Nessuna di queste
  dontKnow: Non lo so
  otherAnswer: Un’altra risposta
  enterNumber: Digiti il numero, per favore
  enterPlatform: Digiti il binario, per favore
  enterPrice: Digiti il prezzo, per favore
  enterTime: Digiti l’orario, per favore
  platform: Binario {number}
  deleteDigit: Cancella
  doseAmount: Quanto ogni volta?
  tablets: Compresse
  millilitres: Millilitri
  drops: Gocce
  sachets: Bustine
  puffs: Spruzzi
  doseFrequency: Quante volte al giorno?
  doseMeal: Con i pasti?
  withFood: Durante i pasti
  beforeFood: Prima dei pasti
  afterFood: Dopo i pasti
  withOrWithoutFood: Con o senza cibo
emergencyNumbers:
  - { number: '112', label: All emergencies, countryCodes: [IT, CH] }
  - { number: '118', label: Ambulance and mountain rescue, countryCodes: [IT] }
  - { number: '1530', label: Coastguard, countryCodes: [IT] }
  - { number: '144', label: Ambulance, countryCodes: [CH] }
  - { number: '117', label: Police, countryCodes: [CH] }
  - { number: '118', label: Fire brigade, countryCodes: [CH] }
  - { number: '1414', label: Air rescue (Rega), countryCodes: [CH] }
pronunciationKey:
  summary: >-
    Stress the syllable in capitals, and keep every vowel short and clear. Where a consonant ends one
    syllable and starts the next, as in LAHT-teh, hold it for a beat. Always sound the r.
  plainLetters: [b, d, f, k, l, m, n, p, t, v]
  sounds:
    ah: a in “father”, but shorter
    eh: e in “bed”
    ehw: e in “bed” gliding into “oo”, in one syllable
    ee: ee in “see”, but shorter
    oh: o in “hot”, never as in “go”
    oo: oo in “food”, but shorter
    ahy: the word “eye”
    ehy: ay in “day”
    ohy: oy in “boy”
    ow: ow in “cow”
    ch: ch in “church”
    j: j in “jam”
    g: g in “go”
    gh: g in “get”, written so before eh and ee
    ly: lli in “million”
    ny: ni in “onion”
    r: a tapped or rolled r, as in Scottish English
    s: s in “sun”
    z: z in “zoo”
    sh: sh in “ship”
    ts: ts in “cats”
    dz: ds in “beds”
    w: w in “wet”
    y: y in “yes”
