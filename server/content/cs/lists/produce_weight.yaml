label: Weight
picker: stepper
default: '500'
items:
  '250':
    target: čtvrt kila
    english: 250 grams
  '300':
    target: třicet deka
    english: 300 grams
  '400':
    target: čtyřicet deka
    english: 400 grams
  '500':
    target: půl kila
    english: half a kilo
  '750':
    target: tři čtvrtě kila
    english: 750 grams
  '1000':
    target: kilo
    english: a kilo
  '1500':
    target: kilo a půl
    english: a kilo and a half
  '2000':
    target: dvě kila
    english: two kilos
