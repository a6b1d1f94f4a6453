label: Children
picker: stepper
default: '2'
items:
  '1':
    target: un enfant
    pronunciation: an nahn-fahn
    english: one child
  '2':
    target: deux enfants
    pronunciation: duh zahn-fahn
    english: two children
  '3':
    target: trois enfants
    pronunciation: trwah zahn-fahn
    english: three children
  '4':
    target: quatre enfants
    pronunciation: kahtr ahn-fahn
    english: four children
  '5':
    target: cinq enfants
    pronunciation: sank ahn-fahn
    english: five children
  '6':
    target: six enfants
    pronunciation: see zahn-fahn
    english: six children
  '7':
    target: sept enfants
    pronunciation: seht ahn-fahn
    english: seven children
  '8':
    target: huit enfants
    pronunciation: weet ahn-fahn
    english: eight children
  '9':
    target: neuf enfants
    pronunciation: nuhf ahn-fahn
    english: nine children
  '10':
    target: dix enfants
    pronunciation: dee zahn-fahn
    english: ten children
  '11':
    target: onze enfants
    pronunciation: ohnz ahn-fahn
    english: eleven children
  '12':
    target: douze enfants
    pronunciation: dooz ahn-fahn
    english: twelve children
