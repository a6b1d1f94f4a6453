label: Item
picker: choice
default: glasses
wordCategories: [belongings, clothes]
items:
  glasses:
    label: Glasses
    target: las gafas
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: las gafas de sol
    english: my sunglasses
  watch:
    label: Watch
    target: el reloj
    english: my watch
  suitcase:
    label: Suitcase
    target: la maleta
    english: my suitcase
  rucksack:
    label: Rucksack
    target: la mochila
    english: my rucksack
  handbag:
    label: Handbag
    target: el bolso
    english: my handbag
  camera:
    label: Camera
    target: la cámara
    english: my camera
  laptop:
    label: Laptop
    target: el portátil
    english: my laptop
  phone:
    label: Phone
    target: el móvil
    english: my phone
  bicycle:
    label: Bicycle
    target: la bicicleta
    english: my bicycle
  pushchair:
    label: Pushchair
    target: el carrito de bebé
    english: my pushchair
  wheelchair:
    label: Wheelchair
    target: la silla de ruedas
    english: my wheelchair
  hearing_aid:
    label: Hearing aid
    target: el audífono
    english: my hearing aid
  shoes:
    label: Shoes
    target: los zapatos
    english: my shoes
  boots:
    label: Boots
    target: las botas
    english: my boots
