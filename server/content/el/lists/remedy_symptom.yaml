label: Symptom
picker: choice
default: headache
wordCategories: [symptom]
items:
  headache:
    label: Headache
    target: τον πονοκέφαλο
    english: a headache
  fever:
    label: Fever
    target: τον πυρετό
    english: a fever
  cough:
    label: Cough
    target: τον βήχα
    english: a cough
  common_cold:
    label: Cold
    target: το κρυολόγημα
    english: a cold
  flu:
    label: Flu
    target: τη γρίπη
    english: flu
  sore_throat:
    label: Sore throat
    target: τον πονόλαιμο
    english: a sore throat
  blocked_nose:
    label: Blocked nose
    target: τη βουλωμένη μύτη
    english: a blocked nose
  earache:
    label: Earache
    target: τον πόνο στο αυτί
    english: earache
  toothache:
    label: Toothache
    target: τον πονόδοντο
    english: toothache
  stomach_ache:
    label: Stomach ache
    target: τον πόνο στην κοιλιά
    english: a stomach ache
  back_pain:
    label: Back pain
    target: τον πόνο στην πλάτη
    english: back pain
  period_pain:
    label: Period pain
    target: τους πόνους περιόδου
    english: period pain
  nausea:
    label: Nausea
    target: τη ναυτία
    english: nausea
  vomiting:
    label: Vomiting
    target: τον εμετό
    english: vomiting
  diarrhoea:
    label: Diarrhoea
    target: τη διάρροια
    english: diarrhoea
  constipation:
    label: Constipation
    target: τη δυσκοιλιότητα
    english: constipation
  heartburn:
    label: Heartburn
    target: την καούρα
    english: heartburn
  dizziness:
    label: Dizziness
    target: τη ζάλη
    english: dizziness
  rash:
    label: Rash
    target: ένα εξάνθημα
    english: a rash
  itching:
    label: Itching
    target: τη φαγούρα
    english: itching
  swelling:
    label: Swelling
    target: το πρήξιμο
    english: swelling
  sunburn:
    label: Sunburn
    target: το ηλιακό έγκαυμα
    english: sunburn
  blister:
    label: Blister
    target: μια φουσκάλα
    english: a blister
  insect_bite:
    label: Insect bite
    target: ένα τσίμπημα εντόμου
    english: an insect bite
  travel_sickness:
    label: Travel sickness
    target: τη ναυτία στο ταξίδι
    english: travel sickness
  insomnia:
    label: Insomnia
    target: την αϋπνία
    english: insomnia
  cystitis:
    label: Cystitis
    target: την κυστίτιδα
    english: cystitis
  thrush:
    label: Thrush
    target: την καντιντίαση
    english: thrush
  nosebleed:
    label: Nosebleed
    target: τη ρινορραγία
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: την επιπεφυκίτιδα
    english: conjunctivitis
