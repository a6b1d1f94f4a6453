label: Floor
picker: stepper
default: '2'
items:
  '1':
    target: al primo piano
    english: on the first floor
  '2':
    target: al secondo piano
    english: on the second floor
  '3':
    target: al terzo piano
    english: on the third floor
  '4':
    target: al quarto piano
    english: on the fourth floor
  '5':
    target: al quinto piano
    english: on the fifth floor
  '6':
    target: al sesto piano
    english: on the sixth floor
  '7':
    target: al settimo piano
    english: on the seventh floor
  '8':
    target: all’ottavo piano
    english: on the eighth floor
  '9':
    target: al nono piano
    english: on the ninth floor
  '10':
    target: al decimo piano
    english: on the tenth floor
  '11':
    target: all’undicesimo piano
    english: on the eleventh floor
  '12':
    target: al dodicesimo piano
    english: on the twelfth floor
