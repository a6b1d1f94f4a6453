label: Rolls
picker: stepper
default: '4'
items:
  '1':
    target: bir küçük ekmek
    english: one roll
  '2':
    target: iki küçük ekmek
    english: two rolls
  '3':
    target: üç küçük ekmek
    english: three rolls
  '4':
    target: dört küçük ekmek
    english: four rolls
  '5':
    target: beş küçük ekmek
    english: five rolls
  '6':
    target: altı küçük ekmek
    english: six rolls
  '7':
    target: yedi küçük ekmek
    english: seven rolls
  '8':
    target: sekiz küçük ekmek
    english: eight rolls
  '9':
    target: dokuz küçük ekmek
    english: nine rolls
  '10':
    target: on küçük ekmek
    english: ten rolls
  '11':
    target: on bir küçük ekmek
    english: eleven rolls
  '12':
    target: on iki küçük ekmek
    english: twelve rolls
