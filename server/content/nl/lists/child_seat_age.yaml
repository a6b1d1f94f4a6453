label: Age
picker: stepper
default: '3'
items:
  '1':
    target: één
    english: one
  '2':
    target: twee
    english: two
  '3':
    target: drie
    english: three
  '4':
    target: vier
    english: four
  '5':
    target: vijf
    english: five
  '6':
    target: zes
    english: six
  '7':
    target: zeven
    english: seven
  '8':
    target: acht
    english: eight
  '9':
    target: negen
    english: nine
  '10':
    target: tien
    english: ten
  '11':
    target: elf
    english: eleven
  '12':
    target: twaalf
    english: twelve
