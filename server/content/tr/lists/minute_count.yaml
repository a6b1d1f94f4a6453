label: Minutes
picker: stepper
default: '10'
items:
  '5':
    target: beş dakika
    english: 5 minutes
  '10':
    target: on dakika
    english: 10 minutes
  '15':
    target: on beş dakika
    english: 15 minutes
  '20':
    target: yirmi dakika
    english: 20 minutes
  '25':
    target: yirmi beş dakika
    english: 25 minutes
  '30':
    target: otuz dakika
    english: 30 minutes
  '40':
    target: kırk dakika
    english: 40 minutes
  '45':
    target: kırk beş dakika
    english: 45 minutes
  '60':
    target: altmış dakika
    english: 60 minutes
  '90':
    target: doksan dakika
    english: 90 minutes
