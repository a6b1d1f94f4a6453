label: Part of the body
picker: choice
default: stomach
wordCategories: [body]
items:
  head:
    label: Head
    target: aan mijn hoofd
    english: in my head
  face:
    label: Face
    target: aan mijn gezicht
    english: in my face
  eye:
    label: Eye
    target: aan mijn oog
    english: in my eye
  ear:
    label: Ear
    target: aan mijn oor
    english: in my ear
  nose:
    label: Nose
    target: aan mijn neus
    english: in my nose
  mouth:
    label: Mouth
    target: in mijn mond
    english: in my mouth
  lip:
    label: Lip
    target: aan mijn lip
    english: in my lip
  tongue:
    label: Tongue
    target: aan mijn tong
    english: in my tongue
  tooth:
    label: Tooth
    target: aan mijn tand
    english: in my tooth
  throat:
    label: Throat
    target: in mijn keel
    english: in my throat
  neck:
    label: Neck
    target: in mijn nek
    english: in my neck
  shoulder:
    label: Shoulder
    target: aan mijn schouder
    english: in my shoulder
  arm:
    label: Arm
    target: aan mijn arm
    english: in my arm
  elbow:
    label: Elbow
    target: aan mijn elleboog
    english: in my elbow
  wrist:
    label: Wrist
    target: aan mijn pols
    english: in my wrist
  hand:
    label: Hand
    target: aan mijn hand
    english: in my hand
  finger:
    label: Finger
    target: aan mijn vinger
    english: in my finger
  chest:
    label: Chest
    target: op de borst
    english: in my chest
  breast:
    label: Breast
    target: aan mijn borst
    english: in my breast
  rib:
    label: Rib
    target: aan mijn rib
    english: in my rib
  back:
    label: Back
    target: in mijn rug
    english: in my back
  stomach:
    label: Stomach
    target: in mijn buik
    english: in my stomach
  hip:
    label: Hip
    target: aan mijn heup
    english: in my hip
  leg:
    label: Leg
    target: aan mijn been
    english: in my leg
  knee:
    label: Knee
    target: aan mijn knie
    english: in my knee
  ankle:
    label: Ankle
    target: aan mijn enkel
    english: in my ankle
  foot:
    label: Foot
    target: aan mijn voet
    english: in my foot
  toe:
    label: Toe
    target: aan mijn teen
    english: in my toe
  skin:
    label: Skin
    target: aan mijn huid
    english: on my skin
  heart:
    label: Heart
    target: aan mijn hart
    english: in my heart
  lung:
    label: Lung
    target: aan mijn long
    english: in my lung
  kidney:
    label: Kidney
    target: aan mijn nier
    english: in my kidney
  liver:
    label: Liver
    target: aan mijn lever
    english: in my liver
  bladder:
    label: Bladder
    target: aan mijn blaas
    english: in my bladder
  genitals:
    label: Genitals
    target: aan mijn geslachtsdelen
    english: in my genitals
  thumb:
    label: Thumb
    target: aan mijn duim
    english: in my thumb
