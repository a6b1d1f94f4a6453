label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: un biglietto
    english: one ticket
  '2':
    target: due biglietti
    english: two tickets
  '3':
    target: tre biglietti
    english: three tickets
  '4':
    target: quattro biglietti
    english: four tickets
  '5':
    target: cinque biglietti
    english: five tickets
  '6':
    target: sei biglietti
    english: six tickets
  '7':
    target: sette biglietti
    english: seven tickets
  '8':
    target: otto biglietti
    english: eight tickets
  '9':
    target: nove biglietti
    english: nine tickets
  '10':
    target: dieci biglietti
    english: ten tickets
  '11':
    target: undici biglietti
    english: eleven tickets
  '12':
    target: dodici biglietti
    english: twelve tickets
