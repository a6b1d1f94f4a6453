label: Croissants
picker: stepper
default: '2'
items:
  '1':
    target: un croissant
    pronunciation: an krwah-sahn
    english: one butter croissant
  '2':
    target: deux croissants
    pronunciation: duh krwah-sahn
    english: two butter croissants
  '3':
    target: trois croissants
    pronunciation: trwah krwah-sahn
    english: three butter croissants
  '4':
    target: quatre croissants
    pronunciation: kahtr krwah-sahn
    english: four butter croissants
  '5':
    target: cinq croissants
    pronunciation: sank krwah-sahn
    english: five butter croissants
  '6':
    target: six croissants
    pronunciation: see krwah-sahn
    english: six butter croissants
  '7':
    target: sept croissants
    pronunciation: seht krwah-sahn
    english: seven butter croissants
  '8':
    target: huit croissants
    pronunciation: wee krwah-sahn
    english: eight butter croissants
  '9':
    target: neuf croissants
    pronunciation: nuhf krwah-sahn
    english: nine butter croissants
  '10':
    target: dix croissants
    pronunciation: dee krwah-sahn
    english: ten butter croissants
  '11':
    target: onze croissants
    pronunciation: ohnz krwah-sahn
    english: eleven butter croissants
  '12':
    target: douze croissants
    pronunciation: dooz krwah-sahn
    english: twelve butter croissants
