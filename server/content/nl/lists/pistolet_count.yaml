label: Rolls
picker: stepper
default: '4'
items:
  '1':
    target: één pistolet
    english: one crusty roll
  '2':
    target: twee pistolets
    english: two crusty rolls
  '3':
    target: drie pistolets
    english: three crusty rolls
  '4':
    target: vier pistolets
    english: four crusty rolls
  '5':
    target: vijf pistolets
    english: five crusty rolls
  '6':
    target: zes pistolets
    english: six crusty rolls
  '7':
    target: zeven pistolets
    english: seven crusty rolls
  '8':
    target: acht pistolets
    english: eight crusty rolls
  '9':
    target: negen pistolets
    english: nine crusty rolls
  '10':
    target: tien pistolets
    english: ten crusty rolls
  '11':
    target: elf pistolets
    english: eleven crusty rolls
  '12':
    target: twaalf pistolets
    english: twelve crusty rolls
