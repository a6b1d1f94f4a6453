label: Age
picker: stepper
default: '30'
items:
  '20':
    target: dvacet let
    english: '20'
  '25':
    target: dvacet pět let
    english: '25'
  '30':
    target: třicet let
    english: '30'
  '35':
    target: třicet pět let
    english: '35'
  '40':
    target: čtyřicet let
    english: '40'
  '45':
    target: čtyřicet pět let
    english: '45'
  '50':
    target: padesát let
    english: '50'
  '55':
    target: padesát pět let
    english: '55'
  '60':
    target: šedesát let
    english: '60'
  '65':
    target: šedesát pět let
    english: '65'
  '70':
    target: sedmdesát let
    english: '70'
  '75':
    target: sedmdesát pět let
    english: '75'
  '80':
    target: osmdesát let
    english: '80'
