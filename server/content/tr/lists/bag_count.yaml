label: Bags
picker: stepper
default: '2'
items:
  '1':
    target: bir parça bagaj
    english: one bag
  '2':
    target: iki parça bagaj
    english: two bags
  '3':
    target: üç parça bagaj
    english: three bags
  '4':
    target: dört parça bagaj
    english: four bags
  '5':
    target: beş parça bagaj
    english: five bags
  '6':
    target: altı parça bagaj
    english: six bags
  '7':
    target: yedi parça bagaj
    english: seven bags
  '8':
    target: sekiz parça bagaj
    english: eight bags
  '9':
    target: dokuz parça bagaj
    english: nine bags
  '10':
    target: on parça bagaj
    english: ten bags
  '11':
    target: on bir parça bagaj
    english: eleven bags
  '12':
    target: on iki parça bagaj
    english: twelve bags
