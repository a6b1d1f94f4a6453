label: Age
picker: stepper
default: '30'
items:
  '15':
    target: quinze ans
    pronunciation: kanz ahn
    english: '15'
  '20':
    target: vingt ans
    pronunciation: van tahn
    english: '20'
  '25':
    target: vingt-cinq ans
    pronunciation: vant-sank ahn
    english: '25'
  '30':
    target: trente ans
    pronunciation: trahnt ahn
    english: '30'
  '35':
    target: trente-cinq ans
    pronunciation: trahnt-sank ahn
    english: '35'
  '40':
    target: quarante ans
    pronunciation: kah-rahnt ahn
    english: '40'
  '45':
    target: quarante-cinq ans
    pronunciation: kah-rahnt-sank ahn
    english: '45'
  '50':
    target: cinquante ans
    pronunciation: san-kahnt ahn
    english: '50'
  '55':
    target: cinquante-cinq ans
    pronunciation: san-kahnt-sank ahn
    english: '55'
  '60':
    target: soixante ans
    pronunciation: swah-sahnt ahn
    english: '60'
  '65':
    target: soixante-cinq ans
    pronunciation: swah-sahnt-sank ahn
    english: '65'
  '70':
    target: soixante-dix ans
    pronunciation: swah-sahnt-dee zahn
    english: '70'
  '75':
    target: soixante-quinze ans
    pronunciation: swah-sahnt-kanz ahn
    english: '75'
  '80':
    target: quatre-vingts ans
    pronunciation: kah-truh-van zahn
    english: '80'
