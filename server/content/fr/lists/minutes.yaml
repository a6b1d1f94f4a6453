label: Minutes
picker: stepper
default: '10'
items:
  '5':
    target: cinq minutes
    pronunciation: sank mee-newt
    english: 5 minutes
  '10':
    target: dix minutes
    pronunciation: dee mee-newt
    english: 10 minutes
  '15':
    target: quinze minutes
    pronunciation: kanz mee-newt
    english: 15 minutes
  '20':
    target: vingt minutes
    pronunciation: van mee-newt
    english: 20 minutes
  '25':
    target: vingt-cinq minutes
    pronunciation: vant-sank mee-newt
    english: 25 minutes
  '30':
    target: trente minutes
    pronunciation: trahnt mee-newt
    english: 30 minutes
  '40':
    target: quarante minutes
    pronunciation: kah-rahnt mee-newt
    english: 40 minutes
  '45':
    target: quarante-cinq minutes
    pronunciation: kah-rahnt-sank mee-newt
    english: 45 minutes
  '50':
    target: cinquante minutes
    pronunciation: san-kahnt mee-newt
    english: 50 minutes
