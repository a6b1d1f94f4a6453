label: Age
picker: stepper
default: '30'
items:
  '20':
    target: yirmi
    english: '20'
  '25':
    target: yirmi beş
    english: '25'
  '30':
    target: otuz
    english: '30'
  '35':
    target: otuz beş
    english: '35'
  '40':
    target: kırk
    english: '40'
  '45':
    target: kırk beş
    english: '45'
  '50':
    target: elli
    english: '50'
  '55':
    target: elli beş
    english: '55'
  '60':
    target: altmış
    english: '60'
  '65':
    target: altmış beş
    english: '65'
  '70':
    target: yetmiş
    english: '70'
  '75':
    target: yetmiş beş
    english: '75'
  '80':
    target: seksen
    english: '80'
