label: Food
picker: choice
default: white_cheese
items:
  white_cheese:
    label: White cheese
    target: beyaz peynir
    english: white cheese
  kasar_cheese:
    label: Kaşar cheese
    target: kaşar
    english: kaşar cheese
  tulum_cheese:
    label: Tulum cheese
    target: tulum peyniri
    english: tulum cheese
  black_olives:
    label: Black olives
    target: siyah zeytin
    english: black olives
  green_olives:
    label: Green olives
    target: yeşil zeytin
    english: green olives
  cured_beef:
    label: Cured beef
    target: pastırma
    english: cured beef
  spicy_beef_sausage:
    label: Spicy beef sausage
    target: sucuk
    english: spicy beef sausage
  salami:
    label: Salami
    target: salam
    english: salami
  smoked_turkey:
    label: Smoked turkey
    target: hindi füme
    english: smoked turkey
  mince:
    label: Mince
    target: kıyma
    english: mince
  butter:
    label: Butter
    target: tereyağı
    english: butter
  halva:
    label: Halva
    target: helva
    english: halva
  pickles:
    label: Pickles
    target: turşu
    english: pickles
