name: Spanish
nativeName: Español
locale: es-ES
answerPrompt: Toque su respuesta, por favor
showLabels:
  noneOfThese: Ninguna de estas
  dontKnow: No lo sé
  otherAnswer: Otra respuesta
  enterNumber: Escriba el número, por favor
  enterPlatform: Escriba la vía, por favor
  enterPrice: Escriba el precio, por favor
  enterTime: Escriba la hora, por favor
  platform: Vía {number}
  deleteDigit: Borrar
  doseAmount: ¿Cuánto en cada toma?
  tablets: Comprimidos
  millilitres: Mililitros
  drops: Gotas
  sachets: Sobres
  puffs: Inhalaciones
  doseFrequency: ¿Cuántas veces al día?
  doseMeal: ¿Con las comidas?
  withFood: Con las comidas
  beforeFood: Antes de las comidas
  afterFood: Después de las comidas
  withOrWithoutFood: Con o sin comida
emergencyNumbers:
  - { number: '112', label: All emergencies, countryCodes: [ES] }
  - { number: '091', label: National Police, countryCodes: [ES] }
  - { number: '062', label: Guardia Civil (roads and countryside), countryCodes: [ES] }
pronunciationKey:
  summary: >-
    This is the Spanish of Spain, where z and soft c sound like th in “thin”; in the Canaries and
    much of Andalusia you will hear s instead. Keep every vowel short and clear, sound every r,
    and stress the syllable in capitals.
  plainLetters: [b, d, f, k, l, m, n, p, t]
  sounds:
    ah: a in “father”, but short
    eh: e in “bed”
    ehw: e in “bed” gliding into “oo”, in one syllable
    ee: ee in “see”, but short
    oh: o in “hot”, never as in “go”
    oo: oo in “food”, but short
    ay: ay in “day”
    igh: igh in “high”
    ow: ow in “cow”
    ohw: o in “hot” gliding into “oo”, in one syllable
    oy: oy in “boy”
    ooy: oo in “food” gliding into “ee”, in one syllable
    ch: ch in “church”
    g: g in “go”, never as in “gem”
    kh: ch in Scottish “loch”
    ny: ni in “onion”
    r: a single tap of the tongue, never silent
    rr: a rolled r
    s: s in “see”, never as in “rose”
    sh: sh in “ship”, in Catalan, Basque and Galician words
    th: th in “thin”
    w: w in “wet”
    y: y in “yes”
    z: z in “zoo”, in Catalan names
    zh: s in “measure”, in Catalan names
