label: Beers
picker: stepper
default: '2'
items:
  '1':
    target: uma cerveja
    english: one beer
  '2':
    target: duas cervejas
    english: two beers
  '3':
    target: três cervejas
    english: three beers
  '4':
    target: quatro cervejas
    english: four beers
  '5':
    target: cinco cervejas
    english: five beers
  '6':
    target: seis cervejas
    english: six beers
  '7':
    target: sete cervejas
    english: seven beers
  '8':
    target: oito cervejas
    english: eight beers
  '9':
    target: nove cervejas
    english: nine beers
  '10':
    target: dez cervejas
    english: ten beers
  '11':
    target: onze cervejas
    english: eleven beers
  '12':
    target: doze cervejas
    english: twelve beers
