label: Symptom
picker: choice
default: headache
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: na bolest hlavy
    english: for a headache
  fever:
    label: Fever
    target: na horečku
    english: for a fever
  cough:
    label: Cough
    target: na kašel
    english: for a cough
  common_cold:
    label: Cold
    target: na nachlazení
    english: for a cold
  flu:
    label: Flu
    target: na chřipku
    english: for flu
  sore_throat:
    label: Sore throat
    target: na bolest v krku
    english: for a sore throat
  blocked_nose:
    label: Blocked nose
    target: na ucpaný nos
    english: for a blocked nose
  earache:
    label: Earache
    target: na bolest ucha
    english: for earache
  toothache:
    label: Toothache
    target: na bolest zubu
    english: for toothache
  stomach_ache:
    label: Stomach ache
    target: na bolest břicha
    english: for a stomach ache
  back_pain:
    label: Back pain
    target: na bolest zad
    english: for back pain
  period_pain:
    label: Period pain
    target: na menstruační bolesti
    english: for period pain
  nausea:
    label: Nausea
    target: na nevolnost
    english: for nausea
  vomiting:
    label: Vomiting
    target: proti zvracení
    english: to stop vomiting
  diarrhoea:
    label: Diarrhoea
    target: na průjem
    english: for diarrhoea
  constipation:
    label: Constipation
    target: na zácpu
    english: for constipation
  heartburn:
    label: Heartburn
    target: na pálení žáhy
    english: for heartburn
  dizziness:
    label: Dizziness
    target: na závratě
    english: for dizziness
  rash:
    label: Rash
    target: na vyrážku
    english: for a rash
  itching:
    label: Itching
    target: na svědění
    english: for itching
  swelling:
    label: Swelling
    target: na otok
    english: for swelling
  sunburn:
    label: Sunburn
    target: na spálení od slunce
    english: for sunburn
  blister:
    label: Blister
    target: na puchýře
    english: for blisters
  insect_bite:
    label: Insect bite
    target: na štípnutí hmyzem
    english: for an insect bite
  travel_sickness:
    label: Travel sickness
    target: na cestovní nevolnost
    english: for travel sickness
  insomnia:
    label: Insomnia
    target: na nespavost
    english: for insomnia
  cystitis:
    label: Cystitis
    target: na zánět močového měchýře
    english: for cystitis
  thrush:
    label: Thrush
    target: na kvasinkovou infekci
    english: for thrush
  conjunctivitis:
    label: Conjunctivitis
    target: na zánět spojivek
    english: for conjunctivitis
  nosebleed:
    label: Nosebleed
    target: na krvácení z nosu
    english: for a nosebleed
