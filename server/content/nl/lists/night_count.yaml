label: Nights
picker: stepper
default: '2'
items:
  '1':
    target: één nacht
    english: one night
  '2':
    target: twee nachten
    english: two nights
  '3':
    target: drie nachten
    english: three nights
  '4':
    target: vier nachten
    english: four nights
  '5':
    target: vijf nachten
    english: five nights
  '6':
    target: zes nachten
    english: six nights
  '7':
    target: zeven nachten
    english: seven nights
  '8':
    target: acht nachten
    english: eight nights
  '9':
    target: negen nachten
    english: nine nights
  '10':
    target: tien nachten
    english: ten nights
  '11':
    target: elf nachten
    english: eleven nights
  '12':
    target: twaalf nachten
    english: twelve nights
