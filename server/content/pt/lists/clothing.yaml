label: Item
picker: choice
default: jacket
wordCategories: [clothes]
items:
  t_shirt:
    label: T-shirt
    target: uma t-shirt
    english: a T-shirt
  shirt:
    label: Shirt
    target: uma camisa
    english: a shirt
  jumper:
    label: Jumper
    target: uma camisola
    english: a jumper
  jacket:
    label: Jacket
    target: um casaco
    english: a jacket
  coat:
    label: Coat
    target: um casaco comprido
    english: a coat
  raincoat:
    label: Raincoat
    target: um impermeável
    english: a raincoat
  trousers:
    label: Trousers
    target: umas calças
    english: some trousers
  jeans:
    label: Jeans
    target: umas calças de ganga
    english: some jeans
  shorts:
    label: Shorts
    target: uns calções
    english: some shorts
  skirt:
    label: Skirt
    target: uma saia
    english: a skirt
  dress:
    label: Dress
    target: um vestido
    english: a dress
  underwear:
    label: Underwear
    target: roupa interior
    english: underwear
  bra:
    label: Bra
    target: um sutiã
    english: a bra
  socks:
    label: Socks
    target: umas meias
    english: some socks
  shoes:
    label: Shoes
    target: uns sapatos
    english: some shoes
  trainers:
    label: Trainers
    target: umas sapatilhas
    english: some trainers
  sandals:
    label: Sandals
    target: umas sandálias
    english: some sandals
  boots:
    label: Boots
    target: umas botas
    english: some boots
  swimsuit:
    label: Swimsuit
    target: um fato de banho
    english: a swimsuit
  hat:
    label: Hat
    target: um chapéu
    english: a hat
  scarf:
    label: Scarf
    target: um cachecol
    english: a scarf
  gloves:
    label: Gloves
    target: umas luvas
    english: some gloves
  belt:
    label: Belt
    target: um cinto
    english: a belt
  helmet:
    label: Helmet
    target: um capacete
    english: a helmet
  ski_boots:
    label: Ski boots
    target: botas de esqui
    english: ski boots
