label: Loungers
picker: stepper
default: '2'
items:
  '1':
    target: un transat
    pronunciation: an trahn-zaht
    english: one lounger
  '2':
    target: deux transats
    pronunciation: duh trahn-zaht
    english: two loungers
  '3':
    target: trois transats
    pronunciation: trwah trahn-zaht
    english: three loungers
  '4':
    target: quatre transats
    pronunciation: kahtr trahn-zaht
    english: four loungers
  '5':
    target: cinq transats
    pronunciation: sank trahn-zaht
    english: five loungers
  '6':
    target: six transats
    pronunciation: see trahn-zaht
    english: six loungers
  '7':
    target: sept transats
    pronunciation: seht trahn-zaht
    english: seven loungers
  '8':
    target: huit transats
    pronunciation: wee trahn-zaht
    english: eight loungers
  '9':
    target: neuf transats
    pronunciation: nuhf trahn-zaht
    english: nine loungers
  '10':
    target: dix transats
    pronunciation: dee trahn-zaht
    english: ten loungers
  '11':
    target: onze transats
    pronunciation: ohnz trahn-zaht
    english: eleven loungers
  '12':
    target: douze transats
    pronunciation: dooz trahn-zaht
    english: twelve loungers
