label: Symptom
picker: choice
default: headache
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: 頭痛
    pronunciation: zutsū
    audioText: ずつう
    english: a headache
  fever:
    label: Fever
    target: 熱
    pronunciation: netsu
    audioText: ねつ
    english: a fever
  cough:
    label: Cough
    target: 咳
    pronunciation: seki
    audioText: せき
    english: a cough
  sore_throat:
    label: Sore throat
    target: 喉の痛み
    pronunciation: nodo no itami
    audioText: のどのいたみ
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: 鼻づまり
    pronunciation: hanazumari
    audioText: ハナヅマリ
    english: a blocked nose
  earache:
    label: Earache
    target: 耳の痛み
    pronunciation: mimi no itami
    audioText: みみのいたみ
    english: earache
  toothache:
    label: Toothache
    target: 歯の痛み
    pronunciation: ha no itami
    audioText: ハのいたみ
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: 腹痛
    pronunciation: fukutsū
    audioText: ふくつう
    english: stomach ache
  back_pain:
    label: Back pain
    target: 腰痛
    pronunciation: yōtsū
    audioText: ようつう
    english: back pain
  period_pain:
    label: Period pain
    target: 生理痛
    pronunciation: seiritsū
    audioText: せいりつう
    english: period pain
  nausea:
    label: Nausea
    target: 吐き気
    pronunciation: hakike
    audioText: ハキケ
    english: nausea
  vomiting:
    label: Vomiting
    target: 嘔吐
    pronunciation: ōto
    audioText: おうと
    english: bouts of vomiting
  diarrhoea:
    label: Diarrhoea
    target: 下痢
    pronunciation: geri
    audioText: げり
    english: diarrhoea
  constipation:
    label: Constipation
    target: 便秘
    pronunciation: benpi
    audioText: べんぴ
    english: constipation
  heartburn:
    label: Heartburn
    target: 胸やけ
    pronunciation: muneyake
    audioText: むねやけ
    english: heartburn
  dizziness:
    label: Dizziness
    target: めまい
    pronunciation: memai
    english: dizzy spells
  rash:
    label: Rash
    target: 発疹
    pronunciation: hosshin
    audioText: ほっしん
    english: a rash
  itching:
    label: Itching
    target: かゆみ
    pronunciation: kayumi
    english: an itch
  swelling:
    label: Swelling
    target: 腫れ
    pronunciation: hare
    audioText: ハレ
    english: swelling
  blister:
    label: Blister
    target: 水ぶくれ
    pronunciation: mizubukure
    audioText: みずぶくれ
    english: a blister
  insomnia:
    label: Insomnia
    target: 不眠
    pronunciation: fumin
    audioText: ふみん
    english: insomnia
  shortness_of_breath:
    label: Shortness of breath
    target: 息切れ
    pronunciation: ikigire
    english: shortness of breath
  palpitations:
    label: Palpitations
    target: 動悸
    pronunciation: dōki
    audioText: どうき
    english: palpitations
