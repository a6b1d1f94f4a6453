label: Item
picker: choice
default: jacket
wordCategories: [clothes]
items:
  t_shirt:
    label: T-shirt
    target: tişört
    english: a T-shirt
  shirt:
    label: Shirt
    target: gömlek
    english: a shirt
  jumper:
    label: Jumper
    target: kazak
    english: a jumper
  jacket:
    label: Jacket
    target: ceket
    english: a jacket
  coat:
    label: Coat
    target: palto
    english: a coat
  raincoat:
    label: Raincoat
    target: yağmurluk
    english: a raincoat
  trousers:
    label: Trousers
    target: pantolon
    english: trousers
  jeans:
    label: Jeans
    target: kot pantolon
    english: jeans
  shorts:
    label: Shorts
    target: şort
    english: shorts
  skirt:
    label: Skirt
    target: etek
    english: a skirt
  dress:
    label: Dress
    target: elbise
    english: a dress
  underwear:
    label: Underwear
    target: iç çamaşırı
    english: underwear
  bra:
    label: Bra
    target: sütyen
    english: a bra
  socks:
    label: Socks
    target: çorap
    english: socks
  shoes:
    label: Shoes
    target: ayakkabı
    english: shoes
  trainers:
    label: Trainers
    target: spor ayakkabı
    english: trainers
  sandals:
    label: Sandals
    target: sandalet
    english: sandals
  boots:
    label: Boots
    target: bot
    english: boots
  swimsuit:
    label: Swimsuit
    target: mayo
    english: a swimsuit
  hat:
    label: Hat
    target: şapka
    english: a hat
  scarf:
    label: Scarf
    target: atkı
    english: a scarf
  gloves:
    label: Gloves
    target: eldiven
    english: gloves
  belt:
    label: Belt
    target: kemer
    english: a belt
  helmet:
    label: Helmet
    target: kask
    english: a helmet
  ski_boots:
    label: Ski boots
    target: kayak botu
    english: ski boots
