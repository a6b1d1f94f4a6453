label: Nights
picker: stepper
default: '3'
items:
  '1':
    target: une nuit
    pronunciation: ewn nwee
    english: one night
  '2':
    target: deux nuits
    pronunciation: duh nwee
    english: two nights
  '3':
    target: trois nuits
    pronunciation: trwah nwee
    english: three nights
  '4':
    target: quatre nuits
    pronunciation: kahtr nwee
    english: four nights
  '5':
    target: cinq nuits
    pronunciation: sank nwee
    english: five nights
  '6':
    target: six nuits
    pronunciation: see nwee
    english: six nights
  '7':
    target: sept nuits
    pronunciation: seht nwee
    english: seven nights
  '8':
    target: huit nuits
    pronunciation: wee nwee
    english: eight nights
  '9':
    target: neuf nuits
    pronunciation: nuhf nwee
    english: nine nights
  '10':
    target: dix nuits
    pronunciation: dee nwee
    english: ten nights
  '11':
    target: onze nuits
    pronunciation: ohnz nwee
    english: eleven nights
  '12':
    target: douze nuits
    pronunciation: dooz nwee
    english: twelve nights
  '13':
    target: treize nuits
    pronunciation: trehz nwee
    english: 13 nights
  '14':
    target: quatorze nuits
    pronunciation: kah-torz nwee
    english: 14 nights
