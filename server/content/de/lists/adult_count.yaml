label: Adults
picker: stepper
default: '2'
items:
  '1':
    target: ein Erwachsener
    english: one adult
  '2':
    target: zwei Erwachsene
    english: two adults
  '3':
    target: drei Erwachsene
    english: three adults
  '4':
    target: vier Erwachsene
    english: four adults
  '5':
    target: fünf Erwachsene
    english: five adults
  '6':
    target: sechs Erwachsene
    english: six adults
  '7':
    target: sieben Erwachsene
    english: seven adults
  '8':
    target: acht Erwachsene
    english: eight adults
  '9':
    target: neun Erwachsene
    english: nine adults
  '10':
    target: zehn Erwachsene
    english: ten adults
  '11':
    target: elf Erwachsene
    english: eleven adults
  '12':
    target: zwölf Erwachsene
    english: twelve adults
