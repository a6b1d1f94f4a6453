label: Symptom
picker: choice
default: fever
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: bolest hlavy
    english: a headache
  fever:
    label: Fever
    target: horečka
    english: a fever
  cough:
    label: Cough
    target: kašel
    english: a cough
  common_cold:
    label: Cold
    target: nachlazení
    english: a cold
  flu:
    label: Flu
    target: chřipka
    english: flu
  sore_throat:
    label: Sore throat
    target: bolest v krku
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: ucpaný nos
    english: a blocked nose
  earache:
    label: Earache
    target: bolest ucha
    english: earache
  toothache:
    label: Toothache
    target: bolest zubu
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: bolest břicha
    english: a stomach ache
  back_pain:
    label: Back pain
    target: bolest zad
    english: back pain
  period_pain:
    label: Period pain
    target: menstruační bolesti
    english: period pain
  nausea:
    label: Nausea
    target: nevolnost
    english: nausea
  vomiting:
    label: Vomiting
    target: zvracení
    english: vomiting
  diarrhoea:
    label: Diarrhoea
    target: průjem
    english: diarrhoea
  constipation:
    label: Constipation
    target: zácpa
    english: constipation
  heartburn:
    label: Heartburn
    target: pálení žáhy
    english: heartburn
  dizziness:
    label: Dizziness
    target: závratě
    english: dizziness
  rash:
    label: Rash
    target: vyrážka
    english: a rash
  itching:
    label: Itching
    target: svědění
    english: itching
  swelling:
    label: Swelling
    target: otok
    english: swelling
  sunburn:
    label: Sunburn
    target: spálení od slunce
    english: sunburn
  blister:
    label: Blister
    target: puchýř
    english: a blister
  insect_bite:
    label: Insect bite
    target: štípnutí hmyzem
    english: an insect bite
  travel_sickness:
    label: Travel sickness
    target: cestovní nevolnost
    english: travel sickness
  insomnia:
    label: Insomnia
    target: nespavost
    english: insomnia
  cystitis:
    label: Cystitis
    target: zánět močového měchýře
    english: cystitis
  thrush:
    label: Thrush
    target: kvasinková infekce
    english: thrush
  shortness_of_breath:
    label: Shortness of breath
    target: dušnost
    english: shortness of breath
  palpitations:
    label: Palpitations
    target: bušení srdce
    english: palpitations
  nosebleed:
    label: Nosebleed
    target: krvácení z nosu
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: zánět spojivek
    english: conjunctivitis
