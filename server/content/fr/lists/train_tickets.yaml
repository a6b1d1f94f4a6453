label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: un billet
    pronunciation: an bee-yeh
    english: one ticket
  '2':
    target: deux billets
    pronunciation: duh bee-yeh
    english: two tickets
  '3':
    target: trois billets
    pronunciation: trwah bee-yeh
    english: three tickets
  '4':
    target: quatre billets
    pronunciation: kahtr bee-yeh
    english: four tickets
  '5':
    target: cinq billets
    pronunciation: sank bee-yeh
    english: five tickets
  '6':
    target: six billets
    pronunciation: see bee-yeh
    english: six tickets
  '7':
    target: sept billets
    pronunciation: seht bee-yeh
    english: seven tickets
  '8':
    target: huit billets
    pronunciation: wee bee-yeh
    english: eight tickets
  '9':
    target: neuf billets
    pronunciation: nuhf bee-yeh
    english: nine tickets
  '10':
    target: dix billets
    pronunciation: dee bee-yeh
    english: ten tickets
  '11':
    target: onze billets
    pronunciation: ohnz bee-yeh
    english: eleven tickets
  '12':
    target: douze billets
    pronunciation: dooz bee-yeh
    english: twelve tickets
