label: Lagers
picker: stepper
default: '2'
items:
  '1':
    target: één pils
    english: one lager
  '2':
    target: twee pils
    english: two lagers
  '3':
    target: drie pils
    english: three lagers
  '4':
    target: vier pils
    english: four lagers
  '5':
    target: vijf pils
    english: five lagers
  '6':
    target: zes pils
    english: six lagers
  '7':
    target: zeven pils
    english: seven lagers
  '8':
    target: acht pils
    english: eight lagers
  '9':
    target: negen pils
    english: nine lagers
  '10':
    target: tien pils
    english: ten lagers
  '11':
    target: elf pils
    english: eleven lagers
  '12':
    target: twaalf pils
    english: twelve lagers
