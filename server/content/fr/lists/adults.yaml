label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: un adulte
    pronunciation: an nah-dewlt
    english: one adult
  '2':
    target: deux adultes
    pronunciation: duh zah-dewlt
    english: two adults
  '3':
    target: trois adultes
    pronunciation: trwah zah-dewlt
    english: three adults
  '4':
    target: quatre adultes
    pronunciation: kahtr ah-dewlt
    english: four adults
  '5':
    target: cinq adultes
    pronunciation: sank ah-dewlt
    english: five adults
  '6':
    target: six adultes
    pronunciation: see zah-dewlt
    english: six adults
  '7':
    target: sept adultes
    pronunciation: seht ah-dewlt
    english: seven adults
  '8':
    target: huit adultes
    pronunciation: weet ah-dewlt
    english: eight adults
  '9':
    target: neuf adultes
    pronunciation: nuhf ah-dewlt
    english: nine adults
  '10':
    target: dix adultes
    pronunciation: dee zah-dewlt
    english: ten adults
  '11':
    target: onze adultes
    pronunciation: ohnz ah-dewlt
    english: eleven adults
  '12':
    target: douze adultes
    pronunciation: dooz ah-dewlt
    english: twelve adults
