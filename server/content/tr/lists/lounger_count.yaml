label: Loungers
picker: stepper
default: '2'
items:
  '1':
    target: bir şezlong
    english: one lounger
  '2':
    target: iki şezlong
    english: two loungers
  '3':
    target: üç şezlong
    english: three loungers
  '4':
    target: dört şezlong
    english: four loungers
  '5':
    target: beş şezlong
    english: five loungers
  '6':
    target: altı şezlong
    english: six loungers
  '7':
    target: yedi şezlong
    english: seven loungers
  '8':
    target: sekiz şezlong
    english: eight loungers
  '9':
    target: dokuz şezlong
    english: nine loungers
  '10':
    target: on şezlong
    english: ten loungers
  '11':
    target: on bir şezlong
    english: eleven loungers
  '12':
    target: on iki şezlong
    english: twelve loungers
