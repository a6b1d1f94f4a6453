label: Rolls
picker: stepper
default: '4'
items:
  '1':
    target: un panecillo
    english: one roll
  '2':
    target: dos panecillos
    english: two rolls
  '3':
    target: tres panecillos
    english: three rolls
  '4':
    target: cuatro panecillos
    english: four rolls
  '5':
    target: cinco panecillos
    english: five rolls
  '6':
    target: seis panecillos
    english: six rolls
  '7':
    target: siete panecillos
    english: seven rolls
  '8':
    target: ocho panecillos
    english: eight rolls
  '9':
    target: nueve panecillos
    english: nine rolls
  '10':
    target: diez panecillos
    english: ten rolls
  '11':
    target: once panecillos
    english: eleven rolls
  '12':
    target: doce panecillos
    english: twelve rolls
