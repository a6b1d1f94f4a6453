label: Glasses
picker: stepper
default: '2'
items:
  '1':
    target: un verre
    pronunciation: an vehr
    english: one glass
  '2':
    target: deux verres
    pronunciation: duh vehr
    english: two glasses
  '3':
    target: trois verres
    pronunciation: trwah vehr
    english: three glasses
  '4':
    target: quatre verres
    pronunciation: kahtr vehr
    english: four glasses
  '5':
    target: cinq verres
    pronunciation: sank vehr
    english: five glasses
  '6':
    target: six verres
    pronunciation: see vehr
    english: six glasses
  '7':
    target: sept verres
    pronunciation: seht vehr
    english: seven glasses
  '8':
    target: huit verres
    pronunciation: wee vehr
    english: eight glasses
  '9':
    target: neuf verres
    pronunciation: nuhf vehr
    english: nine glasses
  '10':
    target: dix verres
    pronunciation: dee vehr
    english: ten glasses
  '11':
    target: onze verres
    pronunciation: ohnz vehr
    english: eleven glasses
  '12':
    target: douze verres
    pronunciation: dooz vehr
    english: twelve glasses
