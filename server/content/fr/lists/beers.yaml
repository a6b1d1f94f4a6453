label: Beers
picker: stepper
default: '2'
items:
  '1':
    target: une bière
    pronunciation: ewn byehr
    english: one beer
  '2':
    target: deux bières
    pronunciation: duh byehr
    english: two beers
  '3':
    target: trois bières
    pronunciation: trwah byehr
    english: three beers
  '4':
    target: quatre bières
    pronunciation: kahtr byehr
    english: four beers
  '5':
    target: cinq bières
    pronunciation: sank byehr
    english: five beers
  '6':
    target: six bières
    pronunciation: see byehr
    english: six beers
  '7':
    target: sept bières
    pronunciation: seht byehr
    english: seven beers
  '8':
    target: huit bières
    pronunciation: wee byehr
    english: eight beers
  '9':
    target: neuf bières
    pronunciation: nuhf byehr
    english: nine beers
  '10':
    target: dix bières
    pronunciation: dee byehr
    english: ten beers
  '11':
    target: onze bières
    pronunciation: ohnz byehr
    english: eleven beers
  '12':
    target: douze bières
    pronunciation: dooz byehr
    english: twelve beers
