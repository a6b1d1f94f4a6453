label: Weight
picker: choice
default: half_a_kilo
items:
  hundred_grams:
    label: Hundred grams
    target: cem gramas
    english: a hundred grams
  hundred_and_fifty_grams:
    label: Hundred and fifty grams
    target: cento e cinquenta gramas
    english: a hundred and fifty grams
  two_hundred_grams:
    label: Two hundred grams
    target: duzentos gramas
    english: two hundred grams
  two_hundred_and_fifty_grams:
    label: Two hundred and fifty grams
    target: duzentos e cinquenta gramas
    english: two hundred and fifty grams
  three_hundred_grams:
    label: Three hundred grams
    target: trezentos gramas
    english: three hundred grams
  half_a_kilo:
    label: Half a kilo
    target: meio quilo
    english: half a kilo
  one_kilo:
    label: One kilo
    target: um quilo
    english: one kilo
  one_and_a_half_kilos:
    label: One and a half kilos
    target: um quilo e meio
    english: one and a half kilos
  two_kilos:
    label: Two kilos
    target: dois quilos
    english: two kilos
  three_kilos:
    label: Three kilos
    target: três quilos
    english: three kilos
