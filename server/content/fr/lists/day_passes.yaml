label: Passes
picker: stepper
default: '2'
items:
  '1':
    target: un forfait journée
    pronunciation: an for-feh zhoor-nay
    english: a one-day pass
  '2':
    target: deux forfaits journée
    pronunciation: duh for-feh zhoor-nay
    english: two one-day passes
  '3':
    target: trois forfaits journée
    pronunciation: trwah for-feh zhoor-nay
    english: three one-day passes
  '4':
    target: quatre forfaits journée
    pronunciation: kahtr for-feh zhoor-nay
    english: four one-day passes
  '5':
    target: cinq forfaits journée
    pronunciation: sank for-feh zhoor-nay
    english: five one-day passes
  '6':
    target: six forfaits journée
    pronunciation: see for-feh zhoor-nay
    english: six one-day passes
  '7':
    target: sept forfaits journée
    pronunciation: seht for-feh zhoor-nay
    english: seven one-day passes
  '8':
    target: huit forfaits journée
    pronunciation: wee for-feh zhoor-nay
    english: eight one-day passes
  '9':
    target: neuf forfaits journée
    pronunciation: nuhf for-feh zhoor-nay
    english: nine one-day passes
  '10':
    target: dix forfaits journée
    pronunciation: dee for-feh zhoor-nay
    english: ten one-day passes
  '11':
    target: onze forfaits journée
    pronunciation: ohnz for-feh zhoor-nay
    english: eleven one-day passes
  '12':
    target: douze forfaits journée
    pronunciation: dooz for-feh zhoor-nay
    english: twelve one-day passes
