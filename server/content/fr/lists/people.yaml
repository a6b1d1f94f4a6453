label: People
picker: stepper
default: '2'
items:
  '1':
    target: une personne
    pronunciation: ewn pehr-son
    english: one person
  '2':
    target: deux personnes
    pronunciation: duh pehr-son
    english: two people
  '3':
    target: trois personnes
    pronunciation: trwah pehr-son
    english: three people
  '4':
    target: quatre personnes
    pronunciation: kahtr pehr-son
    english: four people
  '5':
    target: cinq personnes
    pronunciation: sank pehr-son
    english: five people
  '6':
    target: six personnes
    pronunciation: see pehr-son
    english: six people
  '7':
    target: sept personnes
    pronunciation: seht pehr-son
    english: seven people
  '8':
    target: huit personnes
    pronunciation: wee pehr-son
    english: eight people
  '9':
    target: neuf personnes
    pronunciation: nuhf pehr-son
    english: nine people
  '10':
    target: dix personnes
    pronunciation: dee pehr-son
    english: ten people
  '11':
    target: onze personnes
    pronunciation: ohnz pehr-son
    english: eleven people
  '12':
    target: douze personnes
    pronunciation: dooz pehr-son
    english: twelve people
