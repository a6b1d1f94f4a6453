label: Lagers
picker: stepper
default: '2'
items:
  '1':
    target: één pintje
    english: one lager
  '2':
    target: twee pintjes
    english: two lagers
  '3':
    target: drie pintjes
    english: three lagers
  '4':
    target: vier pintjes
    english: four lagers
  '5':
    target: vijf pintjes
    english: five lagers
  '6':
    target: zes pintjes
    english: six lagers
  '7':
    target: zeven pintjes
    english: seven lagers
  '8':
    target: acht pintjes
    english: eight lagers
  '9':
    target: negen pintjes
    english: nine lagers
  '10':
    target: tien pintjes
    english: ten lagers
  '11':
    target: elf pintjes
    english: eleven lagers
  '12':
    target: twaalf pintjes
    english: twelve lagers
