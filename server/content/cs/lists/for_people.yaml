label: People
picker: stepper
default: '2'
items:
  '1':
    target: pro jednu osobu
    english: for one person
  '2':
    target: pro dvě osoby
    english: for two people
  '3':
    target: pro tři osoby
    english: for three people
  '4':
    target: pro čtyři osoby
    english: for four people
  '5':
    target: pro pět osob
    english: for five people
  '6':
    target: pro šest osob
    english: for six people
  '7':
    target: pro sedm osob
    english: for seven people
  '8':
    target: pro osm osob
    english: for eight people
  '9':
    target: pro devět osob
    english: for nine people
  '10':
    target: pro deset osob
    english: for ten people
  '11':
    target: pro jedenáct osob
    english: for eleven people
  '12':
    target: pro dvanáct osob
    english: for twelve people
