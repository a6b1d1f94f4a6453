label: Tickets
picker: stepper
default: '2'
items:
  '1':
    target: jednu zpáteční jízdenku
    english: one return ticket
  '2':
    target: dvě zpáteční jízdenky
    english: two return tickets
  '3':
    target: tři zpáteční jízdenky
    english: three return tickets
  '4':
    target: čtyři zpáteční jízdenky
    english: four return tickets
  '5':
    target: pět zpátečních jízdenek
    english: five return tickets
  '6':
    target: šest zpátečních jízdenek
    english: six return tickets
  '7':
    target: sedm zpátečních jízdenek
    english: seven return tickets
  '8':
    target: osm zpátečních jízdenek
    english: eight return tickets
  '9':
    target: devět zpátečních jízdenek
    english: nine return tickets
  '10':
    target: deset zpátečních jízdenek
    english: ten return tickets
  '11':
    target: jedenáct zpátečních jízdenek
    english: eleven return tickets
  '12':
    target: dvanáct zpátečních jízdenek
    english: twelve return tickets
