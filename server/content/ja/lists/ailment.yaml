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
  common_cold:
    label: Cold
    target: 風邪
    pronunciation: kaze
    audioText: かぜ
    english: a cold
  flu:
    label: Flu
    target: インフルエンザ
    pronunciation: infuruenza
    english: flu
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
    english: vomiting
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
    english: dizziness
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
    english: itching
  swelling:
    label: Swelling
    target: 腫れ
    pronunciation: hare
    audioText: ハレ
    english: swelling
  sunburn:
    label: Sunburn
    target: 日焼け
    pronunciation: hiyake
    audioText: ひやけ
    english: sunburn
  blister:
    label: Blister
    target: 水ぶくれ
    pronunciation: mizubukure
    audioText: みずぶくれ
    english: a blister
  insect_bite:
    label: Insect bite
    target: 虫刺され
    pronunciation: mushisasare
    audioText: むしさされ
    english: an insect bite
  travel_sickness:
    label: Travel sickness
    target: 乗り物酔い
    pronunciation: norimonoyoi
    audioText: のりものよい
    english: travel sickness
  insomnia:
    label: Insomnia
    target: 不眠
    pronunciation: fumin
    audioText: ふみん
    english: insomnia
  cystitis:
    label: Cystitis
    target: 膀胱炎
    pronunciation: bōkōen
    audioText: ぼうこうえん
    english: cystitis
  thrush:
    label: Thrush
    target: カンジダ症
    pronunciation: kanjidashō
    audioText: カンジダしょう
    english: thrush
  conjunctivitis:
    label: Conjunctivitis
    target: 結膜炎
    pronunciation: ketsumakuen
    english: conjunctivitis
