label: Euros
picker: stepper
default: '20'
items:
  '5':
    target: vijf euro
    english: five euros
  '10':
    target: tien euro
    english: ten euros
  '15':
    target: vijftien euro
    english: 15 euros
  '20':
    target: twintig euro
    english: 20 euros
  '25':
    target: vijfentwintig euro
    english: 25 euros
  '30':
    target: dertig euro
    english: 30 euros
  '40':
    target: veertig euro
    english: 40 euros
  '50':
    target: vijftig euro
    english: 50 euros
