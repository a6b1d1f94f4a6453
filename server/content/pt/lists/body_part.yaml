label: Where
picker: choice
default: stomach
wordCategories: [body]
items:
  head:
    label: Head
    target: na cabeça
    english: in my head
  face:
    label: Face
    target: na cara
    english: in my face
  eye:
    label: Eye
    target: no olho
    english: in my eye
  ear:
    label: Ear
    target: no ouvido
    english: in my ear
  nose:
    label: Nose
    target: no nariz
    english: in my nose
  mouth:
    label: Mouth
    target: na boca
    english: in my mouth
  lip:
    label: Lip
    target: no lábio
    english: in my lip
  tongue:
    label: Tongue
    target: na língua
    english: in my tongue
  tooth:
    label: Tooth
    target: num dente
    english: in a tooth
  throat:
    label: Throat
    target: na garganta
    english: in my throat
  neck:
    label: Neck
    target: no pescoço
    english: in my neck
  shoulder:
    label: Shoulder
    target: no ombro
    english: in my shoulder
  arm:
    label: Arm
    target: no braço
    english: in my arm
  elbow:
    label: Elbow
    target: no cotovelo
    english: in my elbow
  wrist:
    label: Wrist
    target: no pulso
    english: in my wrist
  hand:
    label: Hand
    target: na mão
    english: in my hand
  finger:
    label: Finger
    target: no dedo
    english: in my finger
  chest:
    label: Chest
    target: no peito
    english: in my chest
  breast:
    label: Breast
    target: na mama
    english: in my breast
  rib:
    label: Rib
    target: numa costela
    english: in a rib
  back:
    label: Back
    target: nas costas
    english: in my back
  stomach:
    label: Stomach
    target: na barriga
    english: in my stomach
  hip:
    label: Hip
    target: na anca
    english: in my hip
  leg:
    label: Leg
    target: na perna
    english: in my leg
  knee:
    label: Knee
    target: no joelho
    english: in my knee
  ankle:
    label: Ankle
    target: no tornozelo
    english: in my ankle
  foot:
    label: Foot
    target: no pé
    english: in my foot
  toe:
    label: Toe
    target: no dedo do pé
    english: in my toe
  kidney:
    label: Kidney
    target: num rim
    english: in a kidney
  bladder:
    label: Bladder
    target: na bexiga
    english: in my bladder
  genitals:
    label: Genitals
    target: nos órgãos genitais
    english: in my genitals
  thumb:
    label: Thumb
    target: no polegar
    english: in my thumb
