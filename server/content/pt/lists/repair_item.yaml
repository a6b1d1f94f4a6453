label: Item
picker: choice
default: glasses
wordCategories: [belongings]
items:
  shoes:
    label: Shoes
    target: os meus sapatos
    english: my shoes
  phone:
    label: Phone
    target: o meu telemóvel
    english: my phone
  laptop:
    label: Laptop
    target: o meu computador portátil
    english: my laptop
  camera:
    label: Camera
    target: a minha máquina fotográfica
    english: my camera
  handbag:
    label: Handbag
    target: a minha mala de mão
    english: my handbag
  rucksack:
    label: Rucksack
    target: a minha mochila
    english: my rucksack
  suitcase:
    label: Suitcase
    target: a minha mala de viagem
    english: my suitcase
  glasses:
    label: Glasses
    target: os meus óculos
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: os meus óculos de sol
    english: my sunglasses
  watch:
    label: Watch
    target: o meu relógio
    english: my watch
  ring:
    label: Ring
    target: o meu anel
    english: my ring
  pushchair:
    label: Pushchair
    target: o meu carrinho de bebé
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: a minha cadeira de rodas
    english: my wheelchair
  hearing_aid:
    label: Hearing aid
    target: o meu aparelho auditivo
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: a minha bicicleta
    english: my bicycle
  tent:
    label: Tent
    target: a minha tenda
    english: my tent
