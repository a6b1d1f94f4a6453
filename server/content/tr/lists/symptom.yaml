label: Symptom
picker: choice
default: headache
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: baş ağrısı
    english: a headache
  fever:
    label: Fever
    target: ateş
    english: a fever
  cough:
    label: Cough
    target: öksürük
    english: a cough
  common_cold:
    label: Cold
    target: soğuk algınlığı
    english: a cold
  flu:
    label: Flu
    target: grip
    english: flu
  sore_throat:
    label: Sore throat
    target: boğaz ağrısı
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: burun tıkanıklığı
    english: a blocked nose
  earache:
    label: Earache
    target: kulak ağrısı
    english: earache
  toothache:
    label: Toothache
    target: diş ağrısı
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: karın ağrısı
    english: a stomach ache
  back_pain:
    label: Back pain
    target: sırt ağrısı
    english: back pain
  period_pain:
    label: Period pain
    target: regl ağrısı
    english: period pain
  nausea:
    label: Nausea
    target: mide bulantısı
    english: nausea
  vomiting:
    label: Vomiting
    target: kusma
    english: vomiting
  diarrhoea:
    label: Diarrhoea
    target: ishal
    english: diarrhoea
  constipation:
    label: Constipation
    target: kabızlık
    english: constipation
  heartburn:
    label: Heartburn
    target: mide yanması
    english: heartburn
  dizziness:
    label: Dizziness
    target: baş dönmesi
    english: dizziness
  rash:
    label: Rash
    target: döküntü
    english: a rash
  itching:
    label: Itching
    target: kaşıntı
    english: itching
  swelling:
    label: Swelling
    target: şişlik
    english: swelling
  sunburn:
    label: Sunburn
    target: güneş yanığı
    english: sunburn
  blister:
    label: Blister
    target: su toplaması
    english: a blister
  insect_bite:
    label: Insect bite
    target: böcek ısırığı
    english: an insect bite
  travel_sickness:
    label: Travel sickness
    target: araç tutması
    english: travel sickness
  insomnia:
    label: Insomnia
    target: uykusuzluk
    english: insomnia
  cystitis:
    label: Cystitis
    target: sistit
    english: cystitis
  thrush:
    label: Thrush
    target: kandida enfeksiyonu
    english: thrush
  nosebleed:
    label: Nosebleed
    target: burun kanaması
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: konjonktivit
    english: conjunctivitis
