name: Japanese
nativeName: 日本語
locale: ja-JP
answerPrompt: お答えをタップしてください
emergencyNumbers:
  - { number: '119', label: Ambulance and fire, countryCodes: [JP] }
  - { number: '110', label: Police, countryCodes: [JP] }
  - { number: '118', label: Coastguard, countryCodes: [JP] }
pronunciationKey:
  summary: >-
    Lines are in Hepburn, the spelling used on station signs. Give every syllable the same weight, hold a
    vowel with a bar for two beats, and pause briefly on a doubled consonant. The u of “desu” and “masu” is
    almost silent.
  plainLetters: [b, d, h, k, m, p, t, v, w, z, ’]
  sounds:
    a: a in “father”, but short
    ā: a in “father”, held for two beats
    e: e in “bed”, also at the end of a word
    ē: e in “bed”, held for two beats
    i: ee in “feet”, but short
    ī: ee in “feet”, held for two beats; also written ii
    o: o in “hot”
    ō: aw in “law”, held for two beats
    u: oo in “foot”, with relaxed lips
    ū: oo in “food”, held for two beats
    ai: i in “ride”
    ei: ay in “day”
    ch: ch in “church”
    f: a soft f, blown between the lips
    g: g in “get”, never as in “gem”
    j: j in “jam”
    n: n in “no”; m before b, m or p
    n’: an n with its own beat, kept apart from the next vowel or y
    r: one light tap of the tongue, between r, l and d
    s: s in “see”, never as in “rose”
    sh: sh in “ship”
    ts: ts in “cats”, also at the start of a word
    y: y in “yes”, never a vowel, so kyo is one syllable
showLabels:
  noneOfThese: どれも当てはまりません
  dontKnow: 分かりません
  otherAnswer: ほかの答え
  enterNumber: 数字を入力してください
  enterPlatform: 何番線か入力してください
  enterPrice: 金額を入力してください
  enterTime: 時刻を入力してください
  platform: '{number}番線'
  deleteDigit: 削除
  doseAmount: 一回の量はどのくらいですか？
  tablets: 錠
  millilitres: ミリリットル
  drops: 滴
  sachets: 包
  puffs: 吸入
  doseFrequency: 一日に何回ですか？
  doseMeal: 服用は食前ですか、食後ですか？
  withFood: 食事と一緒に
  beforeFood: 食前
  afterFood: 食後
  withOrWithoutFood: 食事に関係なく
excludedIntents:
  ask_cross_border: Japan has no land border.
