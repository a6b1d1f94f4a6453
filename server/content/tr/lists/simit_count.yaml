label: Simit
picker: stepper
default: '2'
items:
  '1':
    target: bir simit
    english: one simit ring
  '2':
    target: iki simit
    english: two simit rings
  '3':
    target: üç simit
    english: three simit rings
  '4':
    target: dört simit
    english: four simit rings
  '5':
    target: beş simit
    english: five simit rings
  '6':
    target: altı simit
    english: six simit rings
  '7':
    target: yedi simit
    english: seven simit rings
  '8':
    target: sekiz simit
    english: eight simit rings
  '9':
    target: dokuz simit
    english: nine simit rings
  '10':
    target: on simit
    english: ten simit rings
  '11':
    target: on bir simit
    english: eleven simit rings
  '12':
    target: on iki simit
    english: twelve simit rings
