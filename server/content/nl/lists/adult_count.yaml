label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: één volwassene
    english: one adult
  '2':
    target: twee volwassenen
    english: two adults
  '3':
    target: drie volwassenen
    english: three adults
  '4':
    target: vier volwassenen
    english: four adults
  '5':
    target: vijf volwassenen
    english: five adults
  '6':
    target: zes volwassenen
    english: six adults
  '7':
    target: zeven volwassenen
    english: seven adults
  '8':
    target: acht volwassenen
    english: eight adults
  '9':
    target: negen volwassenen
    english: nine adults
  '10':
    target: tien volwassenen
    english: ten adults
  '11':
    target: elf volwassenen
    english: eleven adults
  '12':
    target: twaalf volwassenen
    english: twelve adults
