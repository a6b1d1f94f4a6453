label: Where
picker: choice
default: stomach
wordCategories: [body]
items:
  head:
    label: Head
    target: la testa
    english: my head
  face:
    label: Face
    target: il viso
    english: my face
  eye:
    label: Eye
    target: l’occhio
    english: my eye
  ear:
    label: Ear
    target: l’orecchio
    english: my ear
  nose:
    label: Nose
    target: il naso
    english: my nose
  mouth:
    label: Mouth
    target: la bocca
    english: my mouth
  tongue:
    label: Tongue
    target: la lingua
    english: my tongue
  tooth:
    label: Tooth
    target: un dente
    english: my tooth
  throat:
    label: Throat
    target: la gola
    english: my throat
  neck:
    label: Neck
    target: il collo
    english: my neck
  shoulder:
    label: Shoulder
    target: la spalla
    english: my shoulder
  arm:
    label: Arm
    target: il braccio
    english: my arm
  elbow:
    label: Elbow
    target: il gomito
    english: my elbow
  wrist:
    label: Wrist
    target: il polso
    english: my wrist
  hand:
    label: Hand
    target: la mano
    english: my hand
  finger:
    label: Finger
    target: un dito
    english: my finger
  chest:
    label: Chest
    target: il petto
    english: my chest
  breast:
    label: Breast
    target: il seno
    english: my breast
  rib:
    label: Rib
    target: una costola
    english: my rib
  back:
    label: Back
    target: la schiena
    english: my back
  stomach:
    label: Stomach
    target: lo stomaco
    english: my stomach
  belly:
    label: Belly
    target: la pancia
    english: my belly
  hip:
    label: Hip
    target: l’anca
    english: my hip
  leg:
    label: Leg
    target: la gamba
    english: my leg
  knee:
    label: Knee
    target: il ginocchio
    english: my knee
  ankle:
    label: Ankle
    target: la caviglia
    english: my ankle
  foot:
    label: Foot
    target: il piede
    english: my foot
  toe:
    label: Toe
    target: un dito del piede
    english: my toe
  kidney:
    label: Kidney
    target: il rene
    english: my kidney
  bladder:
    label: Bladder
    target: la vescica
    english: my bladder
  thumb:
    label: Thumb
    target: il pollice
    english: my thumb
