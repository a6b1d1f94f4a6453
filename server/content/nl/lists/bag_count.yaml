label: Cases
picker: stepper
default: '2'
items:
  '1':
    target: één koffer
    english: one case
  '2':
    target: twee koffers
    english: two cases
  '3':
    target: drie koffers
    english: three cases
  '4':
    target: vier koffers
    english: four cases
  '5':
    target: vijf koffers
    english: five cases
  '6':
    target: zes koffers
    english: six cases
  '7':
    target: zeven koffers
    english: seven cases
  '8':
    target: acht koffers
    english: eight cases
  '9':
    target: negen koffers
    english: nine cases
  '10':
    target: tien koffers
    english: ten cases
  '11':
    target: elf koffers
    english: eleven cases
  '12':
    target: twaalf koffers
    english: twelve cases
