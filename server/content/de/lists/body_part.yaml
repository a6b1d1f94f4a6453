label: Where
picker: choice
default: stomach
wordCategories: [body]
items:
  head:
    label: Head
    target: mein Kopf
    english: my head
  face:
    label: Face
    target: mein Gesicht
    english: my face
  eye:
    label: Eye
    target: mein Auge
    english: my eye
  ear:
    label: Ear
    target: mein Ohr
    english: my ear
  mouth:
    label: Mouth
    target: mein Mund
    english: my mouth
  tooth:
    label: Tooth
    target: mein Zahn
    english: my tooth
  throat:
    label: Throat
    target: mein Hals
    english: my throat
  neck:
    label: Neck
    target: mein Nacken
    english: my neck
  arm:
    label: Arm
    target: mein Arm
    english: my arm
  elbow:
    label: Elbow
    target: mein Ellbogen
    english: my elbow
  wrist:
    label: Wrist
    target: mein Handgelenk
    english: my wrist
  finger:
    label: Finger
    target: mein Finger
    english: my finger
  chest:
    label: Chest
    target: mein Brustkorb
    english: my chest
  back:
    label: Back
    target: mein Rücken
    english: my back
  stomach:
    label: Stomach
    target: mein Bauch
    english: my stomach
  leg:
    label: Leg
    target: mein Bein
    english: my leg
  knee:
    label: Knee
    target: mein Knie
    english: my knee
  ankle:
    label: Ankle
    target: mein Knöchel
    english: my ankle
  foot:
    label: Foot
    target: mein Fuß
    english: my foot
  toe:
    label: Toe
    target: mein Zeh
    english: my toe
  nose:
    label: Nose
    target: meine Nase
    english: my nose
  lip:
    label: Lip
    target: meine Lippe
    english: my lip
  tongue:
    label: Tongue
    target: meine Zunge
    english: my tongue
  shoulder:
    label: Shoulder
    target: meine Schulter
    english: my shoulder
  hand:
    label: Hand
    target: meine Hand
    english: my hand
  breast:
    label: Breast
    target: meine Brust
    english: my breast
  rib:
    label: Rib
    target: meine Rippe
    english: my rib
  hip:
    label: Hip
    target: meine Hüfte
    english: my hip
  skin:
    label: Skin
    target: meine Haut
    english: my skin
  kidney:
    label: Kidney
    target: meine Niere
    english: my kidney
  bladder:
    label: Bladder
    target: meine Blase
    english: my bladder
  thumb:
    label: Thumb
    target: mein Daumen
    english: my thumb
