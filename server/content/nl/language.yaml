name: Dutch
nativeName: Nederlands
locale: nl-NL
answerPrompt: Tik op uw antwoord
showLabels:
  noneOfThese: Geen van deze
  dontKnow: Dat weet ik niet
  otherAnswer: Een ander antwoord
  enterNumber: Typ het getal in, alstublieft
  enterPlatform: Typ het spoor in, alstublieft
  enterPrice: Typ de prijs in, alstublieft
  enterTime: Typ de tijd in, alstublieft
  platform: Spoor {number}
  deleteDigit: Wissen
  doseAmount: Hoeveel per keer?
  tablets: Tabletten
  millilitres: Milliliter
  drops: Druppels
  sachets: Zakjes
  puffs: Pufjes
  doseFrequency: Hoeveel keer per dag?
  doseMeal: Bij het eten?
  withFood: Bij het eten
  beforeFood: Voor het eten
  afterFood: Na het eten
  withOrWithoutFood: Met of zonder eten
excludedIntents:
  buy_cable_car_return: No city in this pack has a cable car or a mountain.
  buy_cable_car_single: No city in this pack has a cable car or a mountain.
  ask_cable_car_running: No city in this pack has a cable car or a mountain.
  ask_last_ride_down: No city in this pack has a cable car or a mountain.
  ask_view_at_top: No city in this pack has a cable car or a mountain.
  buy_ski_pass: No city in this pack has a mountain or a ski resort.
emergencyNumbers:
  - { number: '112', label: All emergencies, countryCodes: [NL, BE] }
  - { number: '09008844', label: 'Police, not urgent', countryCodes: [NL] }
  - { number: '101', label: Police, countryCodes: [BE] }
  - { number: '1733', label: Out-of-hours doctor, countryCodes: [BE] }
pronunciationKey:
  summary: >-
    Read each syllable as English, stress the one in capitals, and sound every r. The respelling
    follows the Netherlands; in Flanders and Limburg, kh is much softer.
  plainLetters: [b, d, f, h, k, l, m, n, p, t, v, z]
  sounds:
    a: a in “father”, cut short
    aa: a long, open a, as in “baa”
    aay: “eye”, drawn out
    ay: ay in “day”; before r, closer to “ear”
    ch: ch in “church”
    e: e in “bed”
    ee: ee in “see”, a little shorter
    eu: ur in “fur”, with rounded lips and no r
    ey: between “day” and “die”; e in “bed” gliding to ee
    g: g in “go”, in loan words
    i: i in “bit”
    j: j in “jam”
    kh: ch in Scottish “loch”
    ng: ng in “sing”
    o: o in “hot”
    oh: o in “go”; before r, as in “more”
    oo: oo in “food”, a little shorter
    ow: ow in “cow”
    oy: oy in “boy”
    r: a tapped or lightly rolled r
    s: s in “sun”
    sh: sh in “ship”
    ue: ee said with rounded lips, as in French “tu”
    uh: a in “about”; when stressed, with slightly rounded lips
    uy: u in “cut” gliding to ue, a little like “ow” with pursed lips
    w: between w and v, with the top teeth on the lower lip; after a vowel, a short oo
    y: y in “yes”
    zh: s in “measure”
