label: Symptom
picker: choice
default: fever
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: başım ağrıyor
    english: a headache
  fever:
    label: Fever
    target: ateşim var
    english: a fever
  cough:
    label: Cough
    target: öksürüğüm var
    english: a cough
  common_cold:
    label: Cold
    target: soğuk algınlığım var
    english: a cold
  flu:
    label: Flu
    target: grip oldum
    english: flu
  sore_throat:
    label: Sore throat
    target: boğazım ağrıyor
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: burnum tıkalı
    english: a blocked nose
  earache:
    label: Earache
    target: kulağım ağrıyor
    english: earache
  toothache:
    label: Toothache
    target: dişim ağrıyor
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: karnım ağrıyor
    english: a stomach ache
  back_pain:
    label: Back pain
    target: sırtım ağrıyor
    english: back pain
  period_pain:
    label: Period pain
    target: regl ağrım var
    english: period pain
  nausea:
    label: Nausea
    target: midem bulanıyor
    english: nausea
  vomiting:
    label: Vomiting
    target: kusuyorum
    english: been vomiting
  diarrhoea:
    label: Diarrhoea
    target: ishal oldum
    english: diarrhoea
  constipation:
    label: Constipation
    target: kabız oldum
    english: constipation
  heartburn:
    label: Heartburn
    target: midem yanıyor
    english: heartburn
  dizziness:
    label: Dizziness
    target: başım dönüyor
    english: been feeling dizzy
  rash:
    label: Rash
    target: cildimde döküntü var
    english: a rash
  itching:
    label: Itching
    target: kaşıntım var
    english: an itch
  swelling:
    label: Swelling
    target: bir yerim şişti
    english: a swelling
  sunburn:
    label: Sunburn
    target: güneş yanığım var
    english: sunburn
  blister:
    label: Blister
    target: bir yerim su topladı
    english: a blister
  insect_bite:
    label: Insect bite
    target: beni böcek ısırdı
    english: an insect bite
  travel_sickness:
    label: Travel sickness
    target: beni yol tutuyor
    english: travel sickness
  insomnia:
    label: Insomnia
    target: uykusuzluk çekiyorum
    english: insomnia
  cystitis:
    label: Cystitis
    target: sistit oldum
    english: cystitis
  thrush:
    label: Thrush
    target: kandida enfeksiyonum var
    english: thrush
  shortness_of_breath:
    label: Shortness of breath
    target: nefes darlığım var
    english: shortness of breath
  palpitations:
    label: Palpitations
    target: çarpıntım var
    english: palpitations
  nosebleed:
    label: Nosebleed
    target: burnum kanıyor
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: gözümde konjonktivit var
    english: conjunctivitis
