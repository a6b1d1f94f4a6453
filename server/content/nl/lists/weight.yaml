label: Weight
picker: stepper
default: '500'
items:
  '100':
    label: 100 g
    target: honderd gram
    english: 100 grams
  '150':
    label: 150 g
    target: honderdvijftig gram
    english: 150 grams
  '200':
    label: 200 g
    target: tweehonderd gram
    english: 200 grams
  '250':
    label: 250 g
    target: tweehonderdvijftig gram
    english: 250 grams
  '300':
    label: 300 g
    target: driehonderd gram
    english: 300 grams
  '400':
    label: 400 g
    target: vierhonderd gram
    english: 400 grams
  '500':
    label: 500 g
    target: een halve kilo
    english: half a kilo
  '1000':
    label: 1 kg
    target: een kilo
    english: a kilo
  '1500':
    label: 1.5 kg
    target: anderhalve kilo
    english: a kilo and a half
  '2000':
    label: 2 kg
    target: twee kilo
    english: two kilos
