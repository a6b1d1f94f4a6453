label: Rolls
picker: stepper
default: '5'
items:
  '1':
    target: jeden rohlík
    english: one roll
  '2':
    target: dva rohlíky
    english: two rolls
  '3':
    target: tři rohlíky
    english: three rolls
  '4':
    target: čtyři rohlíky
    english: four rolls
  '5':
    target: pět rohlíků
    english: five rolls
  '6':
    target: šest rohlíků
    english: six rolls
  '7':
    target: sedm rohlíků
    english: seven rolls
  '8':
    target: osm rohlíků
    english: eight rolls
  '9':
    target: devět rohlíků
    english: nine rolls
  '10':
    target: deset rohlíků
    english: ten rolls
  '11':
    target: jedenáct rohlíků
    english: eleven rolls
  '12':
    target: dvanáct rohlíků
    english: twelve rolls
