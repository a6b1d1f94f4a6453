label: Stamps
picker: stepper
default: '2'
items:
  '1':
    target: jednu známku na pohlednici
    english: one stamp for a postcard
  '2':
    target: dvě známky na pohlednice
    english: two stamps for postcards
  '3':
    target: tři známky na pohlednice
    english: three stamps for postcards
  '4':
    target: čtyři známky na pohlednice
    english: four stamps for postcards
  '5':
    target: pět známek na pohlednice
    english: five stamps for postcards
  '6':
    target: šest známek na pohlednice
    english: six stamps for postcards
  '7':
    target: sedm známek na pohlednice
    english: seven stamps for postcards
  '8':
    target: osm známek na pohlednice
    english: eight stamps for postcards
  '9':
    target: devět známek na pohlednice
    english: nine stamps for postcards
  '10':
    target: deset známek na pohlednice
    english: ten stamps for postcards
  '11':
    target: jedenáct známek na pohlednice
    english: eleven stamps for postcards
  '12':
    target: dvanáct známek na pohlednice
    english: twelve stamps for postcards
