label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: une entrée
    pronunciation: ewn ahn-tray
    english: one ticket
  '2':
    target: deux entrées
    pronunciation: duh zahn-tray
    english: two tickets
  '3':
    target: trois entrées
    pronunciation: trwah zahn-tray
    english: three tickets
  '4':
    target: quatre entrées
    pronunciation: kahtr ahn-tray
    english: four tickets
  '5':
    target: cinq entrées
    pronunciation: sank ahn-tray
    english: five tickets
  '6':
    target: six entrées
    pronunciation: see zahn-tray
    english: six tickets
  '7':
    target: sept entrées
    pronunciation: seht ahn-tray
    english: seven tickets
  '8':
    target: huit entrées
    pronunciation: weet ahn-tray
    english: eight tickets
  '9':
    target: neuf entrées
    pronunciation: nuhf ahn-tray
    english: nine tickets
  '10':
    target: dix entrées
    pronunciation: dee zahn-tray
    english: ten tickets
  '11':
    target: onze entrées
    pronunciation: ohnz ahn-tray
    english: eleven tickets
  '12':
    target: douze entrées
    pronunciation: dooz ahn-tray
    english: twelve tickets
