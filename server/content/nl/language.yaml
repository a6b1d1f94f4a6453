name: Dutch
nativeName: Nederlands
locale: nl-NL
answerPrompt: Tik op uw antwoord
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
