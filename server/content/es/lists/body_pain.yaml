label: Part of the body
picker: choice
default: stomach
wordCategories: [body]
items:
  head:
    label: Head
    target: me duele la cabeza
    english: my head hurts
  face:
    label: Face
    target: me duele la cara
    english: my face hurts
  eye:
    label: Eye
    target: me duele el ojo
    english: my eye hurts
  ear:
    label: Ear
    target: me duele el oído
    english: my ear hurts
  nose:
    label: Nose
    target: me duele la nariz
    english: my nose hurts
  mouth:
    label: Mouth
    target: me duele la boca
    english: my mouth hurts
  lip:
    label: Lip
    target: me duele el labio
    english: my lip hurts
  tongue:
    label: Tongue
    target: me duele la lengua
    english: my tongue hurts
  throat:
    label: Throat
    target: me duele la garganta
    english: my throat hurts
  neck:
    label: Neck
    target: me duele el cuello
    english: my neck hurts
  shoulder:
    label: Shoulder
    target: me duele el hombro
    english: my shoulder hurts
  arm:
    label: Arm
    target: me duele el brazo
    english: my arm hurts
  elbow:
    label: Elbow
    target: me duele el codo
    english: my elbow hurts
  wrist:
    label: Wrist
    target: me duele la muñeca
    english: my wrist hurts
  hand:
    label: Hand
    target: me duele la mano
    english: my hand hurts
  chest:
    label: Chest
    target: me duele el pecho
    english: my chest hurts
  breast:
    label: Breast
    target: me duele una mama
    english: one of my breasts hurts
  back:
    label: Back
    target: me duele la espalda
    english: my back hurts
  stomach:
    label: Stomach
    target: me duele el estómago
    english: my stomach hurts
  hip:
    label: Hip
    target: me duele la cadera
    english: my hip hurts
  leg:
    label: Leg
    target: me duele la pierna
    english: my leg hurts
  knee:
    label: Knee
    target: me duele la rodilla
    english: my knee hurts
  ankle:
    label: Ankle
    target: me duele el tobillo
    english: my ankle hurts
  foot:
    label: Foot
    target: me duele el pie
    english: my foot hurts
  skin:
    label: Skin
    target: me duele la piel
    english: my skin hurts
  heart:
    label: Heart
    target: me duele el corazón
    english: my heart hurts
  kidney:
    label: Kidney
    target: me duele el riñón
    english: my kidney hurts
  liver:
    label: Liver
    target: me duele el hígado
    english: my liver hurts
  bladder:
    label: Bladder
    target: me duele la vejiga
    english: my bladder hurts
  tooth:
    label: Tooth
    target: me duele un diente
    english: one of my teeth hurts
  rib:
    label: Ribs
    target: me duelen las costillas
    english: my ribs hurt
  finger:
    label: Finger
    target: me duele un dedo de la mano
    english: my finger hurts
  toe:
    label: Toe
    target: me duele un dedo del pie
    english: my toe hurts
  genitals:
    label: Genitals
    target: me duelen los genitales
    english: my genitals hurt
  eyes:
    label: Both eyes
    target: me duelen los ojos
    english: my eyes hurt
  ears:
    label: Both ears
    target: me duelen los oídos
    english: my ears hurt
  legs:
    label: Both legs
    target: me duelen las piernas
    english: my legs hurt
  feet:
    label: Both feet
    target: me duelen los pies
    english: my feet hurt
  joints:
    label: Joints
    target: me duelen las articulaciones
    english: my joints hurt
  thumb:
    label: Thumb
    target: me duele el pulgar
    english: my thumb hurts
