label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: één kaartje
    english: one ticket
  '2':
    target: twee kaartjes
    english: two tickets
  '3':
    target: drie kaartjes
    english: three tickets
  '4':
    target: vier kaartjes
    english: four tickets
  '5':
    target: vijf kaartjes
    english: five tickets
  '6':
    target: zes kaartjes
    english: six tickets
  '7':
    target: zeven kaartjes
    english: seven tickets
  '8':
    target: acht kaartjes
    english: eight tickets
  '9':
    target: negen kaartjes
    english: nine tickets
  '10':
    target: tien kaartjes
    english: ten tickets
  '11':
    target: elf kaartjes
    english: eleven tickets
  '12':
    target: twaalf kaartjes
    english: twelve tickets
