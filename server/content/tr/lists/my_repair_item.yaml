label: Item
picker: choice
default: glasses
wordCategories: [belongings]
items:
  phone:
    label: Phone
    target: telefonumu
    english: my phone
  laptop:
    label: Laptop
    target: dizüstü bilgisayarımı
    english: my laptop
  camera:
    label: Camera
    target: fotoğraf makinemi
    english: my camera
  bag:
    label: Bag
    target: çantamı
    english: my bag
  suitcase:
    label: Suitcase
    target: bavulumu
    english: my suitcase
  glasses:
    label: Glasses
    target: gözlüğümü
    english: my glasses
  sunglasses:
    label: Sunglasses
    target: güneş gözlüğümü
    english: my sunglasses
  watch:
    label: Watch
    target: saatimi
    english: my watch
  jacket:
    label: Jacket
    target: ceketimi
    english: my jacket
  pushchair:
    label: Pushchair
    target: bebek arabamı
    english: my pushchair
  hearing_aid:
    label: Hearing aid
    target: işitme cihazımı
    english: my hearing aid
  bicycle:
    label: Bicycle
    target: bisikletimi
    english: my bicycle
  shoes:
    label: Shoes
    target: ayakkabımı
    english: my shoes
  wheelchair:
    label: Wheelchair
    target: tekerlekli sandalyemi
    english: my wheelchair
  skis:
    label: Skis
    target: kayaklarımı
    english: my skis
  tent:
    label: Tent
    target: çadırımı
    english: my tent
