label: Rolls
picker: stepper
default: '4'
items:
  '1':
    target: un petit pain
    pronunciation: an puh-tee pan
    english: one roll
  '2':
    target: deux petits pains
    pronunciation: duh puh-tee pan
    english: two rolls
  '3':
    target: trois petits pains
    pronunciation: trwah puh-tee pan
    english: three rolls
  '4':
    target: quatre petits pains
    pronunciation: kahtr puh-tee pan
    english: four rolls
  '5':
    target: cinq petits pains
    pronunciation: sank puh-tee pan
    english: five rolls
  '6':
    target: six petits pains
    pronunciation: see puh-tee pan
    english: six rolls
  '7':
    target: sept petits pains
    pronunciation: seht puh-tee pan
    english: seven rolls
  '8':
    target: huit petits pains
    pronunciation: wee puh-tee pan
    english: eight rolls
  '9':
    target: neuf petits pains
    pronunciation: nuhf puh-tee pan
    english: nine rolls
  '10':
    target: dix petits pains
    pronunciation: dee puh-tee pan
    english: ten rolls
  '11':
    target: onze petits pains
    pronunciation: ohnz puh-tee pan
    english: eleven rolls
  '12':
    target: douze petits pains
    pronunciation: dooz puh-tee pan
    english: twelve rolls
