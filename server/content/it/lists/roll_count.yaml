label: Rolls
picker: stepper
default: '4'
items:
  '1':
    target: un panino
    english: one roll
  '2':
    target: due panini
    english: two rolls
  '3':
    target: tre panini
    english: three rolls
  '4':
    target: quattro panini
    english: four rolls
  '5':
    target: cinque panini
    english: five rolls
  '6':
    target: sei panini
    english: six rolls
  '7':
    target: sette panini
    english: seven rolls
  '8':
    target: otto panini
    english: eight rolls
  '9':
    target: nove panini
    english: nine rolls
  '10':
    target: dieci panini
    english: ten rolls
  '11':
    target: undici panini
    english: eleven rolls
  '12':
    target: dodici panini
    english: twelve rolls
