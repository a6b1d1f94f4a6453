label: Loungers
picker: stepper
default: '2'
items:
  '1':
    target: un lettino
    english: one lounger
  '2':
    target: due lettini
    english: two loungers
  '3':
    target: tre lettini
    english: three loungers
  '4':
    target: quattro lettini
    english: four loungers
  '5':
    target: cinque lettini
    english: five loungers
  '6':
    target: sei lettini
    english: six loungers
  '7':
    target: sette lettini
    english: seven loungers
  '8':
    target: otto lettini
    english: eight loungers
  '9':
    target: nove lettini
    english: nine loungers
  '10':
    target: dieci lettini
    english: ten loungers
  '11':
    target: undici lettini
    english: eleven loungers
  '12':
    target: dodici lettini
    english: twelve loungers
