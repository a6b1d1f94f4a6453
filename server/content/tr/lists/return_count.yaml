label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: bir gidiş dönüş bileti
    english: one return ticket
  '2':
    target: iki gidiş dönüş bileti
    english: two return tickets
  '3':
    target: üç gidiş dönüş bileti
    english: three return tickets
  '4':
    target: dört gidiş dönüş bileti
    english: four return tickets
  '5':
    target: beş gidiş dönüş bileti
    english: five return tickets
  '6':
    target: altı gidiş dönüş bileti
    english: six return tickets
  '7':
    target: yedi gidiş dönüş bileti
    english: seven return tickets
  '8':
    target: sekiz gidiş dönüş bileti
    english: eight return tickets
  '9':
    target: dokuz gidiş dönüş bileti
    english: nine return tickets
  '10':
    target: on gidiş dönüş bileti
    english: ten return tickets
  '11':
    target: on bir gidiş dönüş bileti
    english: eleven return tickets
  '12':
    target: on iki gidiş dönüş bileti
    english: twelve return tickets
