label: Euros
picker: stepper
default: '100'
items:
  '20':
    target: twintig euro
    english: 20 euros
  '30':
    target: dertig euro
    english: 30 euros
  '40':
    target: veertig euro
    english: 40 euros
  '50':
    target: vijftig euro
    english: 50 euros
  '60':
    target: zestig euro
    english: 60 euros
  '70':
    target: zeventig euro
    english: 70 euros
  '80':
    target: tachtig euro
    english: 80 euros
  '90':
    target: negentig euro
    english: 90 euros
  '100':
    target: honderd euro
    english: 100 euros
  '150':
    target: honderdvijftig euro
    english: 150 euros
  '200':
    target: tweehonderd euro
    english: 200 euros
  '300':
    target: driehonderd euro
    english: 300 euros
  '400':
    target: vierhonderd euro
    english: 400 euros
  '500':
    target: vijfhonderd euro
    english: 500 euros
  '1000':
    target: duizend euro
    english: 1000 euros
