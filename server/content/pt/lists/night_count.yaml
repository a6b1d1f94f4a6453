label: Nights
picker: stepper
default: '3'
items:
  '1':
    target: uma noite
    english: one night
  '2':
    target: duas noites
    english: two nights
  '3':
    target: três noites
    english: three nights
  '4':
    target: quatro noites
    english: four nights
  '5':
    target: cinco noites
    english: five nights
  '6':
    target: seis noites
    english: six nights
  '7':
    target: sete noites
    english: seven nights
  '8':
    target: oito noites
    english: eight nights
  '9':
    target: nove noites
    english: nine nights
  '10':
    target: dez noites
    english: ten nights
  '11':
    target: onze noites
    english: eleven nights
  '12':
    target: doze noites
    english: twelve nights
  '13':
    target: treze noites
    english: thirteen nights
  '14':
    target: catorze noites
    english: fourteen nights
