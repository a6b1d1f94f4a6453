label: Euros
picker: stepper
default: '20'
items:
  '1':
    target: één euro
    english: one euro
  '2':
    target: twee euro
    english: two euros
  '3':
    target: drie euro
    english: three euros
  '4':
    target: vier euro
    english: four euros
  '5':
    target: vijf euro
    english: five euros
  '6':
    target: zes euro
    english: six euros
  '7':
    target: zeven euro
    english: seven euros
  '8':
    target: acht euro
    english: eight euros
  '9':
    target: negen euro
    english: nine euros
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
  '2000':
    target: tweeduizend euro
    english: 2000 euros
