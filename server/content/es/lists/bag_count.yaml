label: Bags
picker: stepper
default: '2'
items:
  '1':
    target: una maleta
    english: one bag
  '2':
    target: dos maletas
    english: two bags
  '3':
    target: tres maletas
    english: three bags
  '4':
    target: cuatro maletas
    english: four bags
  '5':
    target: cinco maletas
    english: five bags
  '6':
    target: seis maletas
    english: six bags
  '7':
    target: siete maletas
    english: seven bags
  '8':
    target: ocho maletas
    english: eight bags
  '9':
    target: nueve maletas
    english: nine bags
  '10':
    target: diez maletas
    english: ten bags
  '11':
    target: once maletas
    english: eleven bags
  '12':
    target: doce maletas
    english: twelve bags
