label: Minutes
picker: stepper
default: '10'
items:
  '5':
    target: vijf minuten
    english: five minutes
  '10':
    target: tien minuten
    english: ten minutes
  '15':
    target: vijftien minuten
    english: 15 minutes
  '20':
    target: twintig minuten
    english: 20 minutes
  '25':
    target: vijfentwintig minuten
    english: 25 minutes
  '30':
    target: dertig minuten
    english: 30 minutes
  '40':
    target: veertig minuten
    english: 40 minutes
  '45':
    target: vijfenveertig minuten
    english: 45 minutes
