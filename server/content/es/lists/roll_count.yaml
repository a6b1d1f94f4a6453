label: Rolls
picker: stepper
default: '4'
items:
  '1':
    target: un panecillo para bocadillo
    english: one roll for a sandwich
  '2':
    target: dos panecillos para bocadillo
    english: two rolls for sandwiches
  '3':
    target: tres panecillos para bocadillo
    english: three rolls for sandwiches
  '4':
    target: cuatro panecillos para bocadillo
    english: four rolls for sandwiches
  '5':
    target: cinco panecillos para bocadillo
    english: five rolls for sandwiches
  '6':
    target: seis panecillos para bocadillo
    english: six rolls for sandwiches
  '7':
    target: siete panecillos para bocadillo
    english: seven rolls for sandwiches
  '8':
    target: ocho panecillos para bocadillo
    english: eight rolls for sandwiches
  '9':
    target: nueve panecillos para bocadillo
    english: nine rolls for sandwiches
  '10':
    target: diez panecillos para bocadillo
    english: ten rolls for sandwiches
  '11':
    target: once panecillos para bocadillo
    english: eleven rolls for sandwiches
  '12':
    target: doce panecillos para bocadillo
    english: twelve rolls for sandwiches
