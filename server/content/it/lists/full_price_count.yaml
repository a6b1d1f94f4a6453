label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: un intero
    english: one full-price ticket
  '2':
    target: due interi
    english: two full-price tickets
  '3':
    target: tre interi
    english: three full-price tickets
  '4':
    target: quattro interi
    english: four full-price tickets
  '5':
    target: cinque interi
    english: five full-price tickets
  '6':
    target: sei interi
    english: six full-price tickets
  '7':
    target: sette interi
    english: seven full-price tickets
  '8':
    target: otto interi
    english: eight full-price tickets
  '9':
    target: nove interi
    english: nine full-price tickets
  '10':
    target: dieci interi
    english: ten full-price tickets
  '11':
    target: undici interi
    english: eleven full-price tickets
  '12':
    target: dodici interi
    english: twelve full-price tickets
