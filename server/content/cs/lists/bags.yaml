label: Bags
picker: stepper
default: '2'
items:
  '1':
    target: jedno zavazadlo
    english: one bag
  '2':
    target: dvě zavazadla
    english: two bags
  '3':
    target: tři zavazadla
    english: three bags
  '4':
    target: čtyři zavazadla
    english: four bags
  '5':
    target: pět zavazadel
    english: five bags
  '6':
    target: šest zavazadel
    english: six bags
  '7':
    target: sedm zavazadel
    english: seven bags
  '8':
    target: osm zavazadel
    english: eight bags
  '9':
    target: devět zavazadel
    english: nine bags
  '10':
    target: deset zavazadel
    english: ten bags
  '11':
    target: jedenáct zavazadel
    english: eleven bags
  '12':
    target: dvanáct zavazadel
    english: twelve bags
