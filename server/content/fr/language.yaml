name: French
nativeName: Français
locale: fr-FR
answerPrompt: Touchez votre réponse
showLabels:
  noneOfThese: Aucune de ces réponses
  dontKnow: Je ne sais pas
  otherAnswer: Autre réponse
  enterNumber: Tapez le nombre, s’il vous plaît
  enterPlatform: Tapez le numéro de la voie, s’il vous plaît
  enterPrice: Tapez le prix, s’il vous plaît
  enterTime: Tapez l’heure, s’il vous plaît
  platform: Voie {number}
  deleteDigit: Effacer
  doseAmount: Combien à chaque prise ?
  tablets: Comprimés
  millilitres: Millilitres
  drops: Gouttes
  sachets: Sachets
  puffs: Bouffées
  doseFrequency: Combien de fois par jour ?
  doseMeal: Pendant le repas ?
  withFood: Pendant le repas
  beforeFood: Avant le repas
  afterFood: Après le repas
  withOrWithoutFood: Pendant ou en dehors des repas
emergencyNumbers:
  - { number: '112', label: All emergencies, countryCodes: [FR, BE, CH, MC] }
  - { number: '15', label: Ambulance, countryCodes: [FR] }
  - { number: '17', label: Police, countryCodes: [FR, MC] }
  - { number: '18', label: Fire and rescue, countryCodes: [FR, MC] }
  - { number: '101', label: Police, countryCodes: [BE] }
  - { number: '144', label: Ambulance, countryCodes: [CH] }
  - { number: '117', label: Police, countryCodes: [CH] }
  - { number: '118', label: Fire, countryCodes: [CH] }
  - { number: '1414', label: Air rescue (Rega), countryCodes: [CH] }
pronunciationKey:
  summary: >-
    Read each syllable as English and give them all the same weight. In ahn, ohn and an the n is
    silent, and the vowel goes through your nose. A consonant that links two words is written at
    the start of the second, as in “voo zah-vay”.
  plainLetters: [b, d, f, k, l, m, n, p, t, v, w, z]
  sounds:
    ah: a in “father”, but short
    ay: ay in “day”, cut short
    eh: e in “bed”
    ee: ee in “see”
    oh: o in “go”, cut short
    o: o in “hot”
    oo: oo in “food”
    ew: ee said with tightly rounded lips
    uh: ur in “fur”, short and with no r
    ahn: the vowel of “aunt”, through the nose, with no n
    ohn: the vowel of “own”, through the nose, with no n
    an: the vowel of “ant”, through the nose, with no n
    nn: an n that you do sound, after ah or oh
    g: g in “go”
    s: s in “see”
    sh: sh in “shop”
    zh: s in “measure”
    r: a soft gargle at the back of the throat, always sounded
    y: y in “yes”, also at the end of a syllable
    ny: ni in “onion”
    ng: ng in “parking”
