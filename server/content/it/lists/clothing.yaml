label: Item
picker: choice
default: jacket
wordCategories: [clothes]
items:
  t_shirt:
    label: T-shirt
    target: una maglietta
    english: a T-shirt
  shirt:
    label: Shirt
    target: una camicia
    english: a shirt
  jumper:
    label: Jumper
    target: un maglione
    english: a jumper
  jacket:
    label: Jacket
    target: una giacca
    english: a jacket
  coat:
    label: Coat
    target: un cappotto
    english: a coat
  raincoat:
    label: Raincoat
    target: un impermeabile
    english: a raincoat
  trousers:
    label: Trousers
    target: dei pantaloni
    english: some trousers
  jeans:
    label: Jeans
    target: dei jeans
    english: some jeans
  shorts:
    label: Shorts
    target: dei pantaloncini
    english: some shorts
  skirt:
    label: Skirt
    target: una gonna
    english: a skirt
  dress:
    label: Dress
    target: un vestito
    english: a dress
  underwear:
    label: Underwear
    target: della biancheria intima
    english: some underwear
  bra:
    label: Bra
    target: un reggiseno
    english: a bra
  socks:
    label: Socks
    target: dei calzini
    english: some socks
  shoes:
    label: Shoes
    target: delle scarpe
    english: some shoes
  trainers:
    label: Trainers
    target: delle scarpe da ginnastica
    english: some trainers
  sandals:
    label: Sandals
    target: dei sandali
    english: some sandals
  boots:
    label: Boots
    target: degli stivali
    english: some boots
  swimsuit:
    label: Swimsuit
    target: un costume da bagno
    english: a swimsuit
  hat:
    label: Hat
    target: un cappello
    english: a hat
  scarf:
    label: Scarf
    target: una sciarpa
    english: a scarf
  gloves:
    label: Gloves
    target: dei guanti
    english: some gloves
  belt:
    label: Belt
    target: una cintura
    english: a belt
