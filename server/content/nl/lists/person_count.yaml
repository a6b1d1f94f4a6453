label: People
picker: stepper
default: '2'
items:
  '1':
    target: één persoon
    english: one person
  '2':
    target: twee personen
    english: two people
  '3':
    target: drie personen
    english: three people
  '4':
    target: vier personen
    english: four people
  '5':
    target: vijf personen
    english: five people
  '6':
    target: zes personen
    english: six people
  '7':
    target: zeven personen
    english: seven people
  '8':
    target: acht personen
    english: eight people
  '9':
    target: negen personen
    english: nine people
  '10':
    target: tien personen
    english: ten people
  '11':
    target: elf personen
    english: eleven people
  '12':
    target: twaalf personen
    english: twelve people
