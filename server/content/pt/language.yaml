name: Portuguese
nativeName: Português
locale: pt-PT
answerPrompt: Toque na sua resposta, por favor
showLabels:
  noneOfThese: Nenhuma destas
  dontKnow: Não sei
  otherAnswer: Outra resposta
  enterNumber: Escreva o número, por favor
  enterPlatform: Escreva o número da linha, por favor
  enterPrice: Escreva o preço, por favor
  enterTime: Escreva a hora, por favor
  platform: Linha {number}
  deleteDigit: Apagar
  doseAmount: Quanto de cada vez?
  tablets: Comprimidos
  millilitres: Mililitros
  drops: Gotas
  sachets: Saquetas
  puffs: Inalações
  doseFrequency: Quantas vezes por dia?
  doseMeal: Com as refeições?
  withFood: Durante as refeições
  beforeFood: Antes das refeições
  afterFood: Depois das refeições
  withOrWithoutFood: Com ou sem alimentos
emergencyNumbers:
  - { number: '112', label: All emergencies, countryCodes: [PT] }
  - { number: '808242424', label: SNS 24 health advice, countryCodes: [PT] }
pronunciationKey:
  summary: >-
    This is the Portuguese of Portugal. Stress the syllable in capitals and say the others quickly and
    lightly; a final “uh” or “oo” almost disappears. Where you see “ng”, send the vowel through your nose
    and sound no g. A final “sh” becomes “z” when the next word starts with a vowel, and “zh” before
    b, d, g, l, m, n, rr or v.
  plainLetters: [b, d, f, k, l, m, n, p, t, v, z]
  sounds:
    a: a in “cat”, with the mouth wide open
    uh: a in “about”, very short when unstressed
    e: e in “bet”
    eh: between e in “bet” and i in “bit”, like French é
    ee: ee in “see”, but shorter
    o: o in “hot”
    oh: aw in “law”, with tightly rounded lips
    oo: oo in “boot”, but shorter
    ay: ay in “day”
    igh: igh in “high”
    ow: ow in “cow”
    oy: oy in “boy”
    ehw: e in “bet” gliding into w
    ng: no g; say the vowel before it through your nose
    g: g in “go”
    s: s in “sun”
    sh: sh in “ship”
    zh: s in “measure”
    r: one tap of the tongue, always sounded
    rr: a rasp in the throat, like French r
    ly: lli in “million”
    ny: ni in “onion”
    w: w in “wet”
    y: y in “yes”
