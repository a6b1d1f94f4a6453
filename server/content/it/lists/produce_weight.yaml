label: Weight
picker: stepper
default: '500'
items:
  '200':
    label: 200 g
    target: due etti
    english: two hundred grams
  '250':
    label: 250 g
    target: due etti e mezzo
    english: two hundred and fifty grams
  '300':
    label: 300 g
    target: tre etti
    english: three hundred grams
  '400':
    label: 400 g
    target: quattro etti
    english: four hundred grams
  '500':
    label: 500 g
    target: mezzo chilo
    english: half a kilo
  '1000':
    label: 1 kg
    target: un chilo
    english: a kilo
  '1500':
    label: 1.5 kg
    target: un chilo e mezzo
    english: a kilo and a half
  '2000':
    label: 2 kg
    target: due chili
    english: two kilos
  '3000':
    label: 3 kg
    target: tre chili
    english: three kilos
