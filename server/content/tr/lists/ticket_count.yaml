label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: bir bilet
    english: one ticket
  '2':
    target: iki bilet
    english: two tickets
  '3':
    target: üç bilet
    english: three tickets
  '4':
    target: dört bilet
    english: four tickets
  '5':
    target: beş bilet
    english: five tickets
  '6':
    target: altı bilet
    english: six tickets
  '7':
    target: yedi bilet
    english: seven tickets
  '8':
    target: sekiz bilet
    english: eight tickets
  '9':
    target: dokuz bilet
    english: nine tickets
  '10':
    target: on bilet
    english: ten tickets
  '11':
    target: on bir bilet
    english: eleven tickets
  '12':
    target: on iki bilet
    english: twelve tickets
