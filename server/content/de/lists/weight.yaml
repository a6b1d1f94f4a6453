label: Weight
picker: stepper
default: '500'
items:
  '50':
    label: 50 g
    target: fünfzig Gramm
    english: fifty grams
  '100':
    label: 100 g
    target: hundert Gramm
    english: a hundred grams
  '200':
    label: 200 g
    target: zweihundert Gramm
    english: two hundred grams
  '250':
    label: 250 g
    target: zweihundertfünfzig Gramm
    english: two hundred and fifty grams
  '300':
    label: 300 g
    target: dreihundert Gramm
    english: three hundred grams
  '400':
    label: 400 g
    target: vierhundert Gramm
    english: four hundred grams
  '500':
    label: 500 g
    target: ein halbes Kilo
    english: half a kilo
  '1000':
    label: 1 kg
    target: ein Kilo
    english: a kilo
  '1500':
    label: 1.5 kg
    target: anderthalb Kilo
    english: a kilo and a half
  '2000':
    label: 2 kg
    target: zwei Kilo
    english: two kilos
