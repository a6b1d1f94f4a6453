label: Item
picker: choice
default: jacket
wordCategories: [clothes]
items:
  jumper:
    label: Jumper
    target: einen Pullover
    english: a jumper
  coat:
    label: Coat
    target: einen Mantel
    english: a coat
  skirt:
    label: Skirt
    target: einen Rock
    english: a skirt
  bra:
    label: Bra
    target: einen BH
    english: a bra
  swimsuit:
    label: Swimsuit
    target: einen Badeanzug
    english: a swimsuit
  hat:
    label: Hat
    target: einen Hut
    english: a hat
  scarf:
    label: Scarf
    target: einen Schal
    english: a scarf
  belt:
    label: Belt
    target: einen Gürtel
    english: a belt
  jacket:
    label: Jacket
    target: eine Jacke
    english: a jacket
  raincoat:
    label: Raincoat
    target: eine Regenjacke
    english: a raincoat
  t_shirt:
    label: T-shirt
    target: ein T-Shirt
    english: a T-shirt
  shirt:
    label: Shirt
    target: ein Hemd
    english: a shirt
  dress:
    label: Dress
    target: ein Kleid
    english: a dress
  trousers:
    label: Trousers
    target: eine Hose
    english: trousers
  jeans:
    label: Jeans
    target: eine Jeans
    english: jeans
  shorts:
    label: Shorts
    target: Shorts
    english: shorts
  underwear:
    label: Underwear
    target: Unterwäsche
    english: underwear
  socks:
    label: Socks
    target: Socken
    english: socks
  shoes:
    label: Shoes
    target: Schuhe
    english: shoes
  trainers:
    label: Trainers
    target: Turnschuhe
    english: trainers
  sandals:
    label: Sandals
    target: Sandalen
    english: sandals
  boots:
    label: Boots
    target: Stiefel
    english: boots
  gloves:
    label: Gloves
    target: Handschuhe
    english: gloves
  helmet:
    label: Helmet
    target: einen Helm
    english: a helmet
  ski_boots:
    label: Ski boots
    target: Skischuhe
    english: ski boots
