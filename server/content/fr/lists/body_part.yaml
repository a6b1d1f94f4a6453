label: Where
picker: choice
default: stomach
wordCategories: [body]
items:
  ankle:
    label: Ankle
    target: à la cheville
    pronunciation: ah lah shuh-veey
    english: my ankle
  arm:
    label: Arm
    target: au bras
    pronunciation: oh brah
    english: my arm
  back:
    label: Back
    target: au dos
    pronunciation: oh doh
    english: my back
  bladder:
    label: Bladder
    target: à la vessie
    pronunciation: ah lah veh-see
    english: my bladder
  breast:
    label: Breast
    target: au sein
    pronunciation: oh san
    english: my breast
  chest:
    label: Chest
    target: à la poitrine
    pronunciation: ah lah pwah-treen
    english: my chest
  ear:
    label: Ear
    target: à l’oreille
    pronunciation: ah loh-rehy
    english: my ear
  elbow:
    label: Elbow
    target: au coude
    pronunciation: oh kood
    english: my elbow
  eye:
    label: Eye
    target: à l’œil
    pronunciation: ah luhy
    english: my eye
  face:
    label: Face
    target: au visage
    pronunciation: oh vee-zahzh
    english: my face
  finger:
    label: Finger
    target: au doigt
    pronunciation: oh dwah
    english: my finger
  foot:
    label: Foot
    target: au pied
    pronunciation: oh pyay
    english: my foot
  hand:
    label: Hand
    target: à la main
    pronunciation: ah lah man
    english: my hand
  head:
    label: Head
    target: à la tête
    pronunciation: ah lah teht
    english: my head
  hip:
    label: Hip
    target: à la hanche
    pronunciation: ah lah ahnsh
    english: my hip
  kidney:
    label: Kidney
    target: à un rein
    pronunciation: ah an ran
    english: my kidney
  knee:
    label: Knee
    target: au genou
    pronunciation: oh zhuh-noo
    english: my knee
  leg:
    label: Leg
    target: à la jambe
    pronunciation: ah lah zhahnb
    english: my leg
  lip:
    label: Lip
    target: à la lèvre
    pronunciation: ah lah lehvr
    english: my lip
  mouth:
    label: Mouth
    target: à la bouche
    pronunciation: ah lah boosh
    english: my mouth
  neck:
    label: Neck
    target: au cou
    pronunciation: oh koo
    english: my neck
  nose:
    label: Nose
    target: au nez
    pronunciation: oh nay
    english: my nose
  rib:
    label: Rib
    target: à une côte
    pronunciation: ah ewn koht
    english: my rib
  shoulder:
    label: Shoulder
    target: à l’épaule
    pronunciation: ah lay-pohl
    english: my shoulder
  stomach:
    label: Stomach
    target: au ventre
    pronunciation: oh vahntr
    english: my stomach
  throat:
    label: Throat
    target: à la gorge
    pronunciation: ah lah gorzh
    english: my throat
  toe:
    label: Toe
    target: à l’orteil
    pronunciation: ah lor-tehy
    english: my toe
  tongue:
    label: Tongue
    target: à la langue
    pronunciation: ah lah lahng
    english: my tongue
  tooth:
    label: Tooth
    target: à une dent
    pronunciation: ah ewn dahn
    english: my tooth
  wrist:
    label: Wrist
    target: au poignet
    pronunciation: oh pwah-nyeh
    english: my wrist
  thumb:
    label: Thumb
    target: au pouce
    pronunciation: oh poos
    english: my thumb
