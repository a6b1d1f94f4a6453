label: Age
picker: stepper
default: '3'
items:
  '1':
    target: pro roční dítě
    english: for a child aged one
  '2':
    target: pro dvouleté dítě
    english: for a child aged two
  '3':
    target: pro tříleté dítě
    english: for a child aged three
  '4':
    target: pro čtyřleté dítě
    english: for a child aged four
  '5':
    target: pro pětileté dítě
    english: for a child aged five
  '6':
    target: pro šestileté dítě
    english: for a child aged six
  '7':
    target: pro sedmileté dítě
    english: for a child aged seven
  '8':
    target: pro osmileté dítě
    english: for a child aged eight
  '9':
    target: pro devítileté dítě
    english: for a child aged nine
  '10':
    target: pro desetileté dítě
    english: for a child aged ten
  '11':
    target: pro jedenáctileté dítě
    english: for a child aged eleven
  '12':
    target: pro dvanáctileté dítě
    english: for a child aged twelve
