label: Item
picker: choice
default: jacket
wordCategories: [clothes]
items:
  t_shirt:
    label: T-shirt
    target: una camiseta
    english: a T-shirt
  shirt:
    label: Shirt
    target: una camisa
    english: a shirt
  jumper:
    label: Jumper
    target: un jersey
    english: a jumper
  jacket:
    label: Jacket
    target: una chaqueta
    english: a jacket
  coat:
    label: Coat
    target: un abrigo
    english: a coat
  raincoat:
    label: Raincoat
    target: un chubasquero
    english: a raincoat
  trousers:
    label: Trousers
    target: unos pantalones
    english: trousers
  jeans:
    label: Jeans
    target: unos vaqueros
    english: jeans
  shorts:
    label: Shorts
    target: unos pantalones cortos
    english: shorts
  skirt:
    label: Skirt
    target: una falda
    english: a skirt
  dress:
    label: Dress
    target: un vestido
    english: a dress
  underwear:
    label: Underwear
    target: ropa interior
    english: underwear
  bra:
    label: Bra
    target: un sujetador
    english: a bra
  socks:
    label: Socks
    target: unos calcetines
    english: socks
  shoes:
    label: Shoes
    target: unos zapatos
    english: shoes
  trainers:
    label: Trainers
    target: unas zapatillas de deporte
    english: trainers
  sandals:
    label: Sandals
    target: unas sandalias
    english: sandals
  boots:
    label: Boots
    target: unas botas
    english: boots
  swimsuit:
    label: Swimsuit
    target: un bañador
    english: a swimsuit
  hat:
    label: Hat
    target: un sombrero
    english: a hat
  scarf:
    label: Scarf
    target: una bufanda
    english: a scarf
  gloves:
    label: Gloves
    target: unos guantes
    english: gloves
  belt:
    label: Belt
    target: un cinturón
    english: a belt
