label: Where
picker: choice
default: stomach
wordCategories: [body]
items:
  head:
    label: Head
    target: hlava
    english: head
  face:
    label: Face
    target: obličej
    english: face
  eye:
    label: Eye
    target: oko
    english: eye
  ear:
    label: Ear
    target: ucho
    english: ear
  nose:
    label: Nose
    target: nos
    english: nose
  mouth:
    label: Mouth
    target: v ústech
    english: mouth
  lip:
    label: Lip
    target: ret
    english: lip
  tongue:
    label: Tongue
    target: jazyk
    english: tongue
  tooth:
    label: Tooth
    target: zub
    english: tooth
  throat:
    label: Throat
    target: v krku
    english: throat
  neck:
    label: Neck
    target: za krkem
    english: neck
  shoulder:
    label: Shoulder
    target: rameno
    english: shoulder
  arm:
    label: Arm
    target: paže
    english: arm
  elbow:
    label: Elbow
    target: loket
    english: elbow
  wrist:
    label: Wrist
    target: zápěstí
    english: wrist
  hand:
    label: Hand
    target: ruka
    english: hand
  finger:
    label: Finger
    target: prst na ruce
    english: finger
  chest:
    label: Chest
    target: na hrudi
    english: chest
  breast:
    label: Breast
    target: prs
    english: breast
  rib:
    label: Rib
    target: žebro
    english: rib
  back:
    label: Back
    target: záda
    english: back
  stomach:
    label: Stomach
    target: břicho
    english: stomach
  hip:
    label: Hip
    target: kyčel
    english: hip
  leg:
    label: Leg
    target: noha
    english: leg
  knee:
    label: Knee
    target: koleno
    english: knee
  ankle:
    label: Ankle
    target: kotník
    english: ankle
  foot:
    label: Foot
    target: chodidlo
    english: foot
  toe:
    label: Toe
    target: prst na noze
    english: toe
  skin:
    label: Skin
    target: kůže
    english: skin
  heart:
    label: Heart
    target: u srdce
    english: heart
  lung:
    label: Lung
    target: na plicích
    english: lung area
  kidney:
    label: Kidney
    target: ledvina
    english: kidney
  liver:
    label: Liver
    target: játra
    english: liver
  bladder:
    label: Bladder
    target: močový měchýř
    english: bladder
  genitals:
    label: Genitals
    target: v oblasti genitálií
    english: genital area
  thumb:
    label: Thumb
    target: palec na ruce
    english: thumb
