label: Beers
picker: stepper
default: '2'
items:
  '1':
    target: una caña
    english: one small draught beer
  '2':
    target: dos cañas
    english: two small draught beers
  '3':
    target: tres cañas
    english: three small draught beers
  '4':
    target: cuatro cañas
    english: four small draught beers
  '5':
    target: cinco cañas
    english: five small draught beers
  '6':
    target: seis cañas
    english: six small draught beers
  '7':
    target: siete cañas
    english: seven small draught beers
  '8':
    target: ocho cañas
    english: eight small draught beers
  '9':
    target: nueve cañas
    english: nine small draught beers
  '10':
    target: diez cañas
    english: ten small draught beers
  '11':
    target: once cañas
    english: eleven small draught beers
  '12':
    target: doce cañas
    english: twelve small draught beers
