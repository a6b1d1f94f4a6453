label: Crowns
picker: stepper
default: '200'
items:
  '100':
    target: sto korun
    english: 100 crowns
  '150':
    target: sto padesát korun
    english: 150 crowns
  '200':
    target: dvě stě korun
    english: 200 crowns
  '250':
    target: dvě stě padesát korun
    english: 250 crowns
  '300':
    target: tři sta korun
    english: 300 crowns
  '350':
    target: tři sta padesát korun
    english: 350 crowns
  '400':
    target: čtyři sta korun
    english: 400 crowns
  '450':
    target: čtyři sta padesát korun
    english: 450 crowns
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
