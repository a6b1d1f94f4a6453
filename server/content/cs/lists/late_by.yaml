label: Minutes
picker: stepper
default: '10'
items:
  '5':
    target: o pět minut
    english: five minutes
  '10':
    target: o deset minut
    english: ten minutes
  '15':
    target: o čtvrt hodiny
    english: a quarter of an hour
  '20':
    target: o dvacet minut
    english: twenty minutes
  '30':
    target: o půl hodiny
    english: half an hour
  '45':
    target: o tři čtvrtě hodiny
    english: three quarters of an hour
  '60':
    target: o hodinu
    english: an hour
  '120':
    target: o dvě hodiny
    english: two hours
