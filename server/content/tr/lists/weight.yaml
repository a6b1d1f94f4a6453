label: Weight
picker: choice
default: half_a_kilo
items:
  fifty_grams:
    label: Fifty grams
    target: elli gram
    english: fifty grams
  hundred_grams:
    label: Hundred grams
    target: yüz gram
    english: a hundred grams
  two_hundred_grams:
    label: Two hundred grams
    target: iki yüz gram
    english: two hundred grams
  two_hundred_and_fifty_grams:
    label: Two hundred and fifty grams
    target: iki yüz elli gram
    english: two hundred and fifty grams
  three_hundred_grams:
    label: Three hundred grams
    target: üç yüz gram
    english: three hundred grams
  half_a_kilo:
    label: Half a kilo
    target: yarım kilo
    english: half a kilo
  kilo:
    label: Kilo
    target: bir kilo
    english: a kilo
  kilo_and_a_half:
    label: Kilo and a half
    target: bir buçuk kilo
    english: a kilo and a half
  two_kilos:
    label: Two kilos
    target: iki kilo
    english: two kilos
  three_kilos:
    label: Three kilos
    target: üç kilo
    english: three kilos
