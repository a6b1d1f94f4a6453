label: Age
picker: stepper
default: '3'
items:
  '1':
    target: un an
    pronunciation: an nahn
    english: one year old
  '2':
    target: deux ans
    pronunciation: duh zahn
    english: two years old
  '3':
    target: trois ans
    pronunciation: trwah zahn
    english: three years old
  '4':
    target: quatre ans
    pronunciation: kahtr ahn
    english: four years old
  '5':
    target: cinq ans
    pronunciation: sank ahn
    english: five years old
  '6':
    target: six ans
    pronunciation: see zahn
    english: six years old
  '7':
    target: sept ans
    pronunciation: seht ahn
    english: seven years old
  '8':
    target: huit ans
    pronunciation: weet ahn
    english: eight years old
  '9':
    target: neuf ans
    pronunciation: nuh vahn
    english: nine years old
  '10':
    target: dix ans
    pronunciation: dee zahn
    english: ten years old
  '11':
    target: onze ans
    pronunciation: ohnz ahn
    english: eleven years old
  '12':
    target: douze ans
    pronunciation: dooz ahn
    english: twelve years old
  '13':
    target: treize ans
    pronunciation: trehz ahn
    english: 13 years old
  '14':
    target: quatorze ans
    pronunciation: kah-torz ahn
    english: 14 years old
  '15':
    target: quinze ans
    pronunciation: kanz ahn
    english: 15 years old
  '16':
    target: seize ans
    pronunciation: sehz ahn
    english: 16 years old
  '17':
    target: dix-sept ans
    pronunciation: dee-seht ahn
    english: 17 years old
