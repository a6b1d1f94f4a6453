label: Weight
picker: stepper
default: '500'
items:
  '50':
    label: 50 g
    target: cincuenta gramos
    english: fifty grams
  '100':
    label: 100 g
    target: cien gramos
    english: a hundred grams
  '150':
    label: 150 g
    target: ciento cincuenta gramos
    english: a hundred and fifty grams
  '200':
    label: 200 g
    target: doscientos gramos
    english: two hundred grams
  '250':
    label: 250 g
    target: un cuarto de kilo
    english: a quarter of a kilo
  '300':
    label: 300 g
    target: trescientos gramos
    english: three hundred grams
  '400':
    label: 400 g
    target: cuatrocientos gramos
    english: four hundred grams
  '500':
    label: 500 g
    target: medio kilo
    english: half a kilo
  '750':
    label: 750 g
    target: tres cuartos de kilo
    english: three quarters of a kilo
  '1000':
    label: 1 kg
    target: un kilo
    english: a kilo
  '1500':
    label: 1.5 kg
    target: kilo y medio
    english: a kilo and a half
  '2000':
    label: 2 kg
    target: dos kilos
    english: two kilos
