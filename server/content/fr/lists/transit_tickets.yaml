label: Tickets
picker: stepper
default: '1'
items:
  '1':
    target: un ticket
    pronunciation: an tee-keh
    english: one ticket
  '2':
    target: deux tickets
    pronunciation: duh tee-keh
    english: two tickets
  '3':
    target: trois tickets
    pronunciation: trwah tee-keh
    english: three tickets
  '4':
    target: quatre tickets
    pronunciation: kahtr tee-keh
    english: four tickets
  '5':
    target: cinq tickets
    pronunciation: sank tee-keh
    english: five tickets
  '6':
    target: six tickets
    pronunciation: see tee-keh
    english: six tickets
  '7':
    target: sept tickets
    pronunciation: seht tee-keh
    english: seven tickets
  '8':
    target: huit tickets
    pronunciation: wee tee-keh
    english: eight tickets
  '9':
    target: neuf tickets
    pronunciation: nuhf tee-keh
    english: nine tickets
  '10':
    target: dix tickets
    pronunciation: dee tee-keh
    english: ten tickets
  '11':
    target: onze tickets
    pronunciation: ohnz tee-keh
    english: eleven tickets
  '12':
    target: douze tickets
    pronunciation: dooz tee-keh
    english: twelve tickets
