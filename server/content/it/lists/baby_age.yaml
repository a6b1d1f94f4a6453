label: Age in months
picker: stepper
default: '3'
items:
  '1':
    target: un mese
    english: one month
  '2':
    target: due mesi
    english: two months
  '3':
    target: tre mesi
    english: three months
  '4':
    target: quattro mesi
    english: four months
  '5':
    target: cinque mesi
    english: five months
  '6':
    target: sei mesi
    english: six months
  '7':
    target: sette mesi
    english: seven months
  '8':
    target: otto mesi
    english: eight months
  '9':
    target: nove mesi
    english: nine months
  '10':
    target: dieci mesi
    english: ten months
  '11':
    target: undici mesi
    english: eleven months
