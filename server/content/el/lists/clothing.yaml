label: Item
picker: choice
default: jacket
wordCategories: [clothes]
items:
  t_shirt:
    label: T-shirt
    target: κοντομάνικο μπλουζάκι
    english: a T-shirt
  shirt:
    label: Shirt
    target: πουκάμισο
    english: a shirt
  jumper:
    label: Jumper
    target: πουλόβερ
    english: a jumper
  jacket:
    label: Jacket
    target: μπουφάν
    english: a jacket
  coat:
    label: Coat
    target: παλτό
    english: a coat
  raincoat:
    label: Raincoat
    target: αδιάβροχο
    english: a raincoat
  trousers:
    label: Trousers
    target: παντελόνι
    english: trousers
  jeans:
    label: Jeans
    target: τζιν
    english: jeans
  shorts:
    label: Shorts
    target: σορτς
    english: shorts
  skirt:
    label: Skirt
    target: φούστα
    english: a skirt
  dress:
    label: Dress
    target: φόρεμα
    english: a dress
  underwear:
    label: Underwear
    target: εσώρουχα
    english: underwear
  bra:
    label: Bra
    target: σουτιέν
    english: a bra
  socks:
    label: Socks
    target: κάλτσες
    english: socks
  shoes:
    label: Shoes
    target: παπούτσια
    english: shoes
  trainers:
    label: Trainers
    target: αθλητικά παπούτσια
    english: trainers
  sandals:
    label: Sandals
    target: σανδάλια
    english: sandals
  boots:
    label: Boots
    target: μπότες
    english: boots
  swimsuit:
    label: Swimsuit
    target: μαγιό
    english: a swimsuit
  hat:
    label: Hat
    target: καπέλο
    english: a hat
  scarf:
    label: Scarf
    target: κασκόλ
    english: a scarf
  gloves:
    label: Gloves
    target: γάντια
    english: gloves
  belt:
    label: Belt
    target: ζώνη
    english: a belt
  helmet:
    label: Helmet
    target: κράνος
    english: a helmet
  ski_boots:
    label: Ski boots
    target: μπότες του σκι
    english: ski boots
