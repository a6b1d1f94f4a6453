label: Floor
picker: stepper
default: '2'
items:
  '1':
    target: v prvním patře
    english: on the first floor
  '2':
    target: ve druhém patře
    english: on the second floor
  '3':
    target: ve třetím patře
    english: on the third floor
  '4':
    target: ve čtvrtém patře
    english: on the fourth floor
  '5':
    target: v pátém patře
    english: on the fifth floor
  '6':
    target: v šestém patře
    english: on the sixth floor
  '7':
    target: v sedmém patře
    english: on the seventh floor
  '8':
    target: v osmém patře
    english: on the eighth floor
  '9':
    target: v devátém patře
    english: on the ninth floor
  '10':
    target: v desátém patře
    english: on the tenth floor
  '11':
    target: v jedenáctém patře
    english: on the eleventh floor
  '12':
    target: ve dvanáctém patře
    english: on the twelfth floor
