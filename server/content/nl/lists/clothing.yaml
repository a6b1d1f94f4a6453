label: Clothes
picker: choice
default: jacket
wordCategories: [clothes]
items:
  t_shirt:
    label: T-shirt
    target: een T-shirt
    english: a T-shirt
  shirt:
    label: Shirt
    target: een overhemd
    english: a shirt
  jumper:
    label: Jumper
    target: een trui
    english: a jumper
  jacket:
    label: Jacket
    target: een jasje
    english: a jacket
  coat:
    label: Coat
    target: een jas
    english: a coat
  raincoat:
    label: Raincoat
    target: een regenjas
    english: a raincoat
  trousers:
    label: Trousers
    target: een broek
    english: trousers
  jeans:
    label: Jeans
    target: een spijkerbroek
    english: jeans
  shorts:
    label: Shorts
    target: een korte broek
    english: shorts
  skirt:
    label: Skirt
    target: een rok
    english: a skirt
  dress:
    label: Dress
    target: een jurk
    english: a dress
  underwear:
    label: Underwear
    target: ondergoed
    english: underwear
  bra:
    label: Bra
    target: een beha
    english: a bra
  socks:
    label: Socks
    target: sokken
    english: socks
  shoes:
    label: Shoes
    target: schoenen
    english: shoes
  trainers:
    label: Trainers
    target: sportschoenen
    english: trainers
  sandals:
    label: Sandals
    target: sandalen
    english: sandals
  boots:
    label: Boots
    target: laarzen
    english: boots
  swimsuit:
    label: Swimsuit
    target: een badpak
    english: a swimsuit
  hat:
    label: Hat
    target: een hoed
    english: a hat
  scarf:
    label: Scarf
    target: een sjaal
    english: a scarf
  gloves:
    label: Gloves
    target: handschoenen
    english: gloves
  belt:
    label: Belt
    target: een riem
    english: a belt
  helmet:
    label: Helmet
    target: een helm
    english: a helmet
  ski_boots:
    label: Ski boots
    target: skischoenen
    english: ski boots
