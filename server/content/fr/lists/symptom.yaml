label: Symptom
picker: choice
default: fever
wordCategories: [symptom]
items:
  back_pain:
    label: Back pain
    target: mal au dos
    pronunciation: mahl oh doh
    english: back pain
  blister:
    label: Blister
    target: une ampoule
    pronunciation: ewn ahn-pool
    english: a blister
  blocked_nose:
    label: Blocked nose
    target: le nez bouché
    pronunciation: luh nay boo-shay
    english: a blocked nose
  vomiting:
    label: Bouts of vomiting
    target: des vomissements
    pronunciation: day voh-mees-mahn
    english: bouts of vomiting
  common_cold:
    label: Cold
    target: un rhume
    pronunciation: an rewm
    english: a cold
  constipation:
    label: Constipation
    target: des problèmes de constipation
    pronunciation: day proh-blehm duh kohns-tee-pah-syohn
    english: constipation
  cough:
    label: Cough
    target: de la toux
    pronunciation: duh lah too
    english: a cough
  cystitis:
    label: Cystitis
    target: une cystite
    pronunciation: ewn sees-teet
    english: cystitis
  diarrhoea:
    label: Diarrhoea
    target: la diarrhée
    pronunciation: lah dyah-ray
    english: diarrhoea
  dizziness:
    label: Dizzy spells
    target: des vertiges
    pronunciation: day vehr-teezh
    english: dizzy spells
  earache:
    label: Earache
    target: mal à l’oreille
    pronunciation: mahl ah loh-rehy
    english: earache
  fever:
    label: Fever
    target: de la fièvre
    pronunciation: duh lah fyehvr
    english: a fever
  flu:
    label: Flu
    target: la grippe
    pronunciation: lah greep
    english: flu
  headache:
    label: Headache
    target: mal à la tête
    pronunciation: mahl ah lah teht
    english: a headache
  heartburn:
    label: Heartburn
    target: des brûlures d’estomac
    pronunciation: day brew-lewr dehs-toh-mah
    english: heartburn
  insect_bite:
    label: Insect bite
    target: une piqûre d’insecte
    pronunciation: ewn pee-kewr dan-sehkt
    english: an insect bite
  insomnia:
    label: Insomnia
    target: des insomnies
    pronunciation: day zan-som-nee
    english: insomnia
  itching:
    label: Itching
    target: des démangeaisons
    pronunciation: day day-mahn-zheh-zohn
    english: an itch
  nausea:
    label: Nausea
    target: des nausées
    pronunciation: day noh-zay
    english: nausea
  period_pain:
    label: Period pain
    target: des règles douloureuses
    pronunciation: day rehgl doo-loo-ruhz
    english: period pain
  rash:
    label: Rash
    target: une éruption cutanée
    pronunciation: ewn ay-rewp-syohn kew-tah-nay
    english: a rash
  sore_throat:
    label: Sore throat
    target: mal à la gorge
    pronunciation: mahl ah lah gorzh
    english: a sore throat
  stomach_ache:
    label: Stomach ache
    target: mal au ventre
    pronunciation: mahl oh vahntr
    english: stomach ache
  sunburn:
    label: Sunburn
    target: un coup de soleil
    pronunciation: an koo duh soh-lehy
    english: sunburn
  swelling:
    label: Swelling
    target: un gonflement
    pronunciation: an gohn-fluh-mahn
    english: a swelling
  thrush:
    label: Thrush
    target: une mycose vaginale
    pronunciation: ewn mee-kohz vah-zhee-nahl
    english: vaginal thrush
  toothache:
    label: Toothache
    target: mal aux dents
    pronunciation: mahl oh dahn
    english: toothache
  travel_sickness:
    label: Travel sickness
    target: le mal des transports
    pronunciation: luh mahl day trahn-spor
    english: travel sickness
  shortness_of_breath:
    label: Shortness of breath
    target: le souffle court
    pronunciation: luh soofl koor
    english: shortness of breath
  palpitations:
    label: Palpitations
    target: des palpitations
    pronunciation: day pahl-pee-tah-syohn
    english: palpitations
  nosebleed:
    label: Nosebleed
    target: le nez qui saigne
    pronunciation: luh nay kee sehny
    english: a nosebleed
  conjunctivitis:
    label: Conjunctivitis
    target: une conjonctivite
    pronunciation: ewn kohn-zhohnk-tee-veet
    english: conjunctivitis
