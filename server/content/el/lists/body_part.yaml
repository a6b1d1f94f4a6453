label: Where
picker: choice
default: stomach
wordCategories: [body]
items:
  head:
    label: Head
    target: στο κεφάλι
    english: my head
  face:
    label: Face
    target: στο πρόσωπο
    english: my face
  eye:
    label: Eye
    target: στο μάτι
    english: my eye
  ear:
    label: Ear
    target: στο αυτί
    english: my ear
  nose:
    label: Nose
    target: στη μύτη
    english: my nose
  mouth:
    label: Mouth
    target: στο στόμα
    english: my mouth
  lip:
    label: Lip
    target: στο χείλος
    english: my lip
  tongue:
    label: Tongue
    target: στη γλώσσα
    english: my tongue
  tooth:
    label: Tooth
    target: στο δόντι
    english: my tooth
  throat:
    label: Throat
    target: στον λαιμό
    english: my throat
  neck:
    label: Neck
    target: στον αυχένα
    english: my neck
  shoulder:
    label: Shoulder
    target: στον ώμο
    english: my shoulder
  arm:
    label: Arm
    target: στο χέρι
    english: my arm
  elbow:
    label: Elbow
    target: στον αγκώνα
    english: my elbow
  wrist:
    label: Wrist
    target: στον καρπό
    english: my wrist
  hand:
    label: Hand
    target: στο χέρι
    english: my hand
  finger:
    label: Finger
    target: στο δάχτυλο
    english: my finger
  chest:
    label: Chest
    target: στο στήθος
    english: my chest
  breast:
    label: Breast
    target: στον μαστό
    english: my breast
  rib:
    label: Rib
    target: στο πλευρό
    english: my rib
  back:
    label: Back
    target: στην πλάτη
    english: my back
  stomach:
    label: Stomach
    target: στο στομάχι
    english: my stomach
  hip:
    label: Hip
    target: στο ισχίο
    english: my hip
  leg:
    label: Leg
    target: στο πόδι
    english: my leg
  knee:
    label: Knee
    target: στο γόνατο
    english: my knee
  ankle:
    label: Ankle
    target: στον αστράγαλο
    english: my ankle
  toe:
    label: Toe
    target: στο δάχτυλο του ποδιού
    english: my toe
  skin:
    label: Skin
    target: στο δέρμα
    english: my skin
  heart:
    label: Heart
    target: στην καρδιά
    english: my heart
  lung:
    label: Lung
    target: στον πνεύμονα
    english: my lung
  kidney:
    label: Kidney
    target: στο νεφρό
    english: my kidney
  liver:
    label: Liver
    target: στο συκώτι
    english: my liver
  bladder:
    label: Bladder
    target: στην ουροδόχο κύστη
    english: my bladder
  genitals:
    label: Genitals
    target: στα γεννητικά όργανα
    english: my genitals
  foot:
    label: Foot
    target: στο πόδι, κάτω από τον αστράγαλο
    english: my foot, below the ankle
  lower_back:
    label: Lower back
    target: στη μέση
    english: my lower back
  belly:
    label: Belly
    target: στην κοιλιά
    english: my belly
  thumb:
    label: Thumb
    target: στον αντίχειρα
    english: my thumb
