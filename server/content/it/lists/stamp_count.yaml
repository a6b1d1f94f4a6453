label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: un francobollo
    english: one stamp
  '2':
    target: due francobolli
    english: two stamps
  '3':
    target: tre francobolli
    english: three stamps
  '4':
    target: quattro francobolli
    english: four stamps
  '5':
    target: cinque francobolli
    english: five stamps
  '6':
    target: sei francobolli
    english: six stamps
  '7':
    target: sette francobolli
    english: seven stamps
  '8':
    target: otto francobolli
    english: eight stamps
  '9':
    target: nove francobolli
    english: nine stamps
  '10':
    target: dieci francobolli
    english: ten stamps
  '11':
    target: undici francobolli
    english: eleven stamps
  '12':
    target: dodici francobolli
    english: twelve stamps
