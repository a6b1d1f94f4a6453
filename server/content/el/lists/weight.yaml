label: Weight
picker: choice
default: half_a_kilo
items:
  one_hundred_grams:
    label: One hundred grams
    target: εκατό γραμμάρια
    english: one hundred grams
  two_hundred_grams:
    label: Two hundred grams
    target: διακόσια γραμμάρια
    english: two hundred grams
  quarter_of_a_kilo:
    label: Quarter of a kilo
    target: ένα τέταρτο
    english: a quarter of a kilo
  three_hundred_grams:
    label: Three hundred grams
    target: τριακόσια γραμμάρια
    english: three hundred grams
  half_a_kilo:
    label: Half a kilo
    target: μισό κιλό
    english: half a kilo
  one_kilo:
    label: One kilo
    target: ένα κιλό
    english: one kilo
  one_and_a_half_kilos:
    label: One and a half kilos
    target: ενάμισι κιλό
    english: one and a half kilos
  two_kilos:
    label: Two kilos
    target: δύο κιλά
    english: two kilos
