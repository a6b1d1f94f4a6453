label: Item
picker: choice
default: jacket
wordCategories: [clothes]
items:
  t_shirt:
    label: T-shirt
    target: tričko
    english: a T-shirt
  shirt:
    label: Shirt
    target: košili
    english: a shirt
  jumper:
    label: Jumper
    target: svetr
    english: a jumper
  jacket:
    label: Jacket
    target: bundu
    english: a jacket
  coat:
    label: Coat
    target: kabát
    english: a coat
  raincoat:
    label: Raincoat
    target: pláštěnku
    english: a raincoat
  trousers:
    label: Trousers
    target: kalhoty
    english: trousers
  jeans:
    label: Jeans
    target: džíny
    english: jeans
  shorts:
    label: Shorts
    target: kraťasy
    english: shorts
  skirt:
    label: Skirt
    target: sukni
    english: a skirt
  dress:
    label: Dress
    target: šaty
    english: a dress
  underwear:
    label: Underwear
    target: spodní prádlo
    english: underwear
  bra:
    label: Bra
    target: podprsenku
    english: a bra
  socks:
    label: Socks
    target: ponožky
    english: socks
  shoes:
    label: Shoes
    target: boty
    english: shoes
  trainers:
    label: Trainers
    target: tenisky
    english: trainers
  sandals:
    label: Sandals
    target: sandály
    english: sandals
  boots:
    label: Boots
    target: vysoké boty
    english: boots
  swimsuit:
    label: Swimsuit
    target: plavky
    english: a swimsuit
  hat:
    label: Hat
    target: čepici
    english: a hat
  scarf:
    label: Scarf
    target: šálu
    english: a scarf
  gloves:
    label: Gloves
    target: rukavice
    english: gloves
  belt:
    label: Belt
    target: pásek
    english: a belt
  helmet:
    label: Helmet
    target: helmu
    english: a helmet
  ski_boots:
    label: Ski boots
    target: lyžařské boty
    english: ski boots
