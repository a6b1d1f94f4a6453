label: Where
picker: choice
default: stomach
wordCategories: [body]
items:
  head:
    label: Head
    target: başım
    english: my head
  face:
    label: Face
    target: yüzüm
    english: my face
  eye:
    label: Eye
    target: gözüm
    english: my eye
  ear:
    label: Ear
    target: kulağım
    english: my ear
  nose:
    label: Nose
    target: burnum
    english: my nose
  mouth:
    label: Mouth
    target: ağzım
    english: my mouth
  tongue:
    label: Tongue
    target: dilim
    english: my tongue
  tooth:
    label: Tooth
    target: dişim
    english: my tooth
  throat:
    label: Throat
    target: boğazım
    english: my throat
  neck:
    label: Neck
    target: boynum
    english: my neck
  shoulder:
    label: Shoulder
    target: omzum
    english: my shoulder
  arm:
    label: Arm
    target: kolum
    english: my arm
  elbow:
    label: Elbow
    target: dirseğim
    english: my elbow
  wrist:
    label: Wrist
    target: el bileğim
    english: my wrist
  hand:
    label: Hand
    target: elim
    english: my hand
  finger:
    label: Finger
    target: parmağım
    english: my finger
  chest:
    label: Chest
    target: göğsüm
    english: my chest
  breast:
    label: Breast
    target: memem
    english: my breast
  rib:
    label: Rib
    target: kaburgam
    english: my rib
  back:
    label: Back
    target: sırtım
    english: my back
  stomach:
    label: Stomach
    target: midem
    english: my stomach
  hip:
    label: Hip
    target: kalçam
    english: my hip
  leg:
    label: Leg
    target: bacağım
    english: my leg
  knee:
    label: Knee
    target: dizim
    english: my knee
  ankle:
    label: Ankle
    target: ayak bileğim
    english: my ankle
  foot:
    label: Foot
    target: ayağım
    english: my foot
  toe:
    label: Toe
    target: ayak parmağım
    english: my toe
  kidney:
    label: Kidney
    target: böbreğim
    english: my kidney
  bladder:
    label: Bladder
    target: mesanem
    english: my bladder
  lower_back:
    label: Lower back
    target: belim
    english: my lower back
  abdomen:
    label: Abdomen
    target: karnım
    english: my abdomen
  thumb:
    label: Thumb
    target: başparmağım
    english: my thumb
