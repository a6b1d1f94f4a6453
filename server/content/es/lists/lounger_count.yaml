label: Loungers
picker: stepper
default: '2'
items:
  '1':
    target: una hamaca
    english: one sun lounger
  '2':
    target: dos hamacas
    english: two sun loungers
  '3':
    target: tres hamacas
    english: three sun loungers
  '4':
    target: cuatro hamacas
    english: four sun loungers
  '5':
    target: cinco hamacas
    english: five sun loungers
  '6':
    target: seis hamacas
    english: six sun loungers
  '7':
    target: siete hamacas
    english: seven sun loungers
  '8':
    target: ocho hamacas
    english: eight sun loungers
  '9':
    target: nueve hamacas
    english: nine sun loungers
  '10':
    target: diez hamacas
    english: ten sun loungers
  '11':
    target: once hamacas
    english: eleven sun loungers
  '12':
    target: doce hamacas
    english: twelve sun loungers
