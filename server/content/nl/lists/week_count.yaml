label: Weeks
picker: stepper
default: '12'
items:
  '4':
    target: vier weken
    english: four weeks
  '5':
    target: vijf weken
    english: five weeks
  '6':
    target: zes weken
    english: six weeks
  '7':
    target: zeven weken
    english: seven weeks
  '8':
    target: acht weken
    english: eight weeks
  '9':
    target: negen weken
    english: nine weeks
  '10':
    target: tien weken
    english: ten weeks
  '11':
    target: elf weken
    english: eleven weeks
  '12':
    target: twaalf weken
    english: twelve weeks
  '13':
    target: dertien weken
    english: 13 weeks
  '14':
    target: veertien weken
    english: 14 weeks
  '15':
    target: vijftien weken
    english: 15 weeks
  '16':
    target: zestien weken
    english: 16 weeks
  '17':
    target: zeventien weken
    english: 17 weeks
  '18':
    target: achttien weken
    english: 18 weeks
  '19':
    target: negentien weken
    english: 19 weeks
  '20':
    target: twintig weken
    english: 20 weeks
  '21':
    target: eenentwintig weken
    english: 21 weeks
  '22':
    target: tweeëntwintig weken
    english: 22 weeks
  '23':
    target: drieëntwintig weken
    english: 23 weeks
  '24':
    target: vierentwintig weken
    english: 24 weeks
  '25':
    target: vijfentwintig weken
    english: 25 weeks
  '26':
    target: zesentwintig weken
    english: 26 weeks
  '27':
    target: zevenentwintig weken
    english: 27 weeks
  '28':
    target: achtentwintig weken
    english: 28 weeks
  '29':
    target: negenentwintig weken
    english: 29 weeks
  '30':
    target: dertig weken
    english: 30 weeks
  '31':
    target: eenendertig weken
    english: 31 weeks
  '32':
    target: tweeëndertig weken
    english: 32 weeks
  '33':
    target: drieëndertig weken
    english: 33 weeks
  '34':
    target: vierendertig weken
    english: 34 weeks
  '35':
    target: vijfendertig weken
    english: 35 weeks
  '36':
    target: zesendertig weken
    english: 36 weeks
  '37':
    target: zevenendertig weken
    english: 37 weeks
  '38':
    target: achtendertig weken
    english: 38 weeks
  '39':
    target: negenendertig weken
    english: 39 weeks
  '40':
    target: veertig weken
    english: 40 weeks
  '41':
    target: eenenveertig weken
    english: 41 weeks
  '42':
    target: tweeënveertig weken
    english: 42 weeks
