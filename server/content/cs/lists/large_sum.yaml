label: Crowns
picker: stepper
default: '2000'
items:
  '200':
    target: dvě stě korun
    english: 200 crowns
  '300':
    target: tři sta korun
    english: 300 crowns
  '400':
    target: čtyři sta korun
    english: 400 crowns
  '500':
    target: pět set korun
    english: 500 crowns
  '600':
    target: šest set korun
    english: 600 crowns
  '700':
    target: sedm set korun
    english: 700 crowns
  '800':
    target: osm set korun
    english: 800 crowns
  '900':
    target: devět set korun
    english: 900 crowns
  '1000':
    target: tisíc korun
    english: 1,000 crowns
  '1500':
    target: tisíc pět set korun
    english: 1,500 crowns
  '2000':
    target: dva tisíce korun
    english: 2,000 crowns
  '2500':
    target: dva tisíce pět set korun
    english: 2,500 crowns
  '3000':
    target: tři tisíce korun
    english: 3,000 crowns
  '4000':
    target: čtyři tisíce korun
    english: 4,000 crowns
  '5000':
    target: pět tisíc korun
    english: 5,000 crowns
  '6000':
    target: šest tisíc korun
    english: 6,000 crowns
  '8000':
    target: osm tisíc korun
    english: 8,000 crowns
  '10000':
    target: deset tisíc korun
    english: 10,000 crowns
  '20000':
    target: dvacet tisíc korun
    english: 20,000 crowns
  '50000':
    target: padesát tisíc korun
    english: 50,000 crowns
